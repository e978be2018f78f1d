first-sentences:
  title: Az első mondatok
  patterns:
    who-does-what:
      name: Ki mit csinál
      shape:
        - S O+t V
        - O+t V
      notes: object-case(ACCUSATIVE) verb-partner-position subject-in-verb
      forms:
        - tea → teát
        - kenyér → kenyeret
        - én beszélek, te beszélsz, ő beszél
        - mi beszélünk, ti beszéltek, ők beszélnek
    who-someone-is:
      name: Ki kicsoda
      shape:
        - S C
        - C V
      notes: no-verb-be complement-before-verb no-article
      forms:
        - én → tanár vagyok
        - te → tanár vagy
        - ő → tanár
        - mi → tanárok vagyunk
  sentences:
    who-does-what.1:
      say: S Mia=mia | O@verb-partner-position teát=tea+ACCUSATIVE@object-case(ACCUSATIVE) | V iszik=drink .
      also: O V S / S V O
      not: teát iszik > tea iszik @object-case(ACCUSATIVE) / teát iszol / teát isznak @verb-agrees
    who-does-what.2:
      say: V beszélek=speak+i@subject-in-verb | M angolul=english+ADVERBIAL .
      also: M V
      not: angolul > angol / angolban / angolt @form-of-word(angol,angolul)
    who-does-what.3:
      say: S@verb-partner-position szükségünk=necessity+our>need+we@possessive-ending | V van=exist>need | O egy=INDEFINITE taxira=taxi+SUBLATIVE@verb-takes-case(szüksége_van,SUBLATIVE) .
      also:
        - O V S
        - taxira van szükségünk.
        - szükségünk van taxira.
      not: taxira > taxit / taxi / taxiban @verb-takes-case(szüksége_van,SUBLATIVE)
    who-does-what.4:
      say: S Omar=omar | O@verb-partner-position kenyeret=bread+ACCUSATIVE@object-case(ACCUSATIVE) | V vesz=buy .
      also: O V S / S V O
      not: kenyeret vesz > kenyér vesz @object-case(ACCUSATIVE) / kenyeret veszek / kenyeret vesznek @verb-agrees
    who-does-what.5:
      say: S a=DEFINITE gyerekek=child+PLURAL | O@verb-partner-position almát=apple+ACCUSATIVE@no-article | V esznek=eat@verb-agrees .
      also: O V S / S V O
    who-someone-is.1:
      say: S Sára=sara | C orvos=doctor@no-article .
      notes: no-verb-be
      not: orvos > orvos van / van orvos / orvos vagyok @no-verb-be
    who-someone-is.2:
      say: C egyetemista=student | V vagyok=be+i@subject-in-verb .
      not: vagyok > van / vagyunk / vannak @form-of-word(van,vagyok)
    who-someone-is.3:
      say: S ő=he | C tanár=teacher@no-article .
      notes: no-verb-be
      also: C ~S
      not: tanár > tanár van / van tanár / tanár vagy @no-verb-be
    who-someone-is.4:
      say: C szomszédok=neighbor+PLURAL@plural-form | V vagyunk=be+we@subject-in-verb .
      not: szomszédok vagyunk > szomszéd vagyunk @plural-form / szomszédok vagyok @verb-agrees / szomszédek vagyunk @vowel-harmony
    who-someone-is.5:
      say: S [ te=you ] | C művész=artist@no-article | V vagy=be@verb-agrees !
      also: C V S
      not: vagy > van / vagyok / vagytok @verb-agrees
    story.1:
      say: S Tom=tom és=and Mia=mia | C szomszédok=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | O@verb-partner-position halat=fish | V süt=cook:süt .
    story.3:
      say: S Mia=mia | V kinyitja=open | O az=DEFINITE ablakot=window .
    story.4:
      say: S egy=INDEFINITE macska=cat | V ellopja=steal:ellop | O a=DEFINITE halat=fish !
    story.5:
      say: S Tom=tom és=and Mia=mia | V nevet=laugh .
    story.6:
      say: O@verb-partner-position kenyeret=bread | V esznek=eat+they .
    story.7:
      say: T most=now már=already | S ők=they ketten=two:ketten | C barátok=friend+PLURAL .
  questions:
    - Ki nyitja ki az ablakot? | Mia. | Tom. | A macska.
    - Mit eszik Tom és Mia? | Kenyeret. | Halat. | Almát.

daily-life:
  title: Mindennapok
  patterns:
    saying-when:
      name: Mikor történik
      shape:
        - S T V
        - T V
      notes: focus-before-verb time-marker(-kor)
      forms:
        - kilenc óra → kilenc órakor
        - vasárnap → vasárnaponként
        - reggel, este, éjszaka
    saying-where:
      name: Hol történik
      shape: S P V
      notes: place-before-verb place-marker(-ban/-ben) vowel-harmony
      forms:
        - kórház → kórházban
        - kert → kertben
        - asztal → asztalon
        - ágy → az ágy alatt
  sentences:
    saying-when.1:
      say: S Nina=nina | T@focus-before-verb reggel=morning+in | V@verb-after-focus fut=run .
      also: T (S V) / S V T
      not: reggel > reggelben @word-not-needed(-ben) / reggelkor @word-not-needed(-kor) / reggelnél @word-not-needed(-nél)
    saying-when.2:
      say: T ma=today | V dolgozom=work+i@subject-in-verb .
      also: V T
      not: ma dolgozom > ma dolgozem / ma dolgozöm @vowel-harmony / mában dolgozom @word-not-needed(-ban)
    saying-when.3:
      say: S a=DEFINITE bank=bank | T@focus-before-verb kilenc=nine órakor=oclock+at@time-marker(-kor) | V@verb-after-focus nyit=open:nyit .
      also: T V S
      not: órakor > órán / óra @time-marker(-kor) / órákkor @singular-after-number
    saying-when.4:
      say: T vasárnaponként=sunday+every | V focizunk=play:focizik+soccer+we@subject-in-verb .
      also: V T
      not: vasárnaponként > vasárnapban / vasárnapkor / vasárnapnál @form-of-word(vasárnap,vasárnaponként)
    saying-when.5:
      say: S [ ő=he ] | T@focus-before-verb éjszaka=night+at | V@verb-after-focus ír=write .
      also: T (S V)
    saying-where.1:
      say: S Sára=sara | P@focus-before-verb [ egy=INDEFINITE ] kórházban=hospital+in@place-marker(-ban) | V@verb-after-focus dolgozik=work .
      also: P V S / S V P
      not: kórházban > kórházben @vowel-harmony / kórház / kórházat @place-marker(-ban)
    saying-where.2:
      say: P@focus-before-verb a=DEFINITE folyó=river közelében=near@word-after-noun(közelében) | V@verb-after-focus lakom=live:lakik+i .
    saying-where.3:
      say: S a=DEFINITE kulcsok=key+PLURAL | P@verb-partner-position az=DEFINITE@form-by-next-sound(az) asztalon=table+on@place-marker(-on) | V vannak=be@be-for-state(van) .
      also: P V S
      not: az asztalon vannak > a asztalon vannak @form-by-next-sound(az) / az asztalon van @verb-agrees / az asztalen vannak @vowel-harmony
    saying-where.4:
      say: S a=DEFINITE macska=cat | P@focus-before-verb az=DEFINITE ágy=bed alatt=under@word-after-noun(alatt) | V@verb-after-focus alszik=sleep .
      also: P (S V) / S V P / V (S P)
      not: az ágy alatt > alatt az ágy / az alatt ágy @word-after-noun(alatt) / az ágyon alatt @word-not-needed(-on)
    saying-where.5:
      say: P@verb-partner-position otthon=home+at | V@verb-after-focus vagyunk=be+we@be-for-state(van) .
      not: otthon > haza @word-for-this-sense(otthon,haza) / otthonon @word-not-needed(-on) / otthonra @word-not-needed(-ra)
    story.1:
      say: S Omar=omar | P@focus-before-verb egy=INDEFINITE iskolában=school+in | V@verb-after-focus dolgozik=work .
    story.2:
      say: Tb ma=today | T@focus-before-verb későn=late-adv | V@verb-after-focus ébred=wake-up:ébred+he .
    story.3:
      say: P@focus-before-verb a=DEFINITE buszon=bus+on | V@verb-after-focus reggelizik=eat:reggelizik+breakfast+he .
    story.4:
      say: T nyolc=eight órakor=oclock+at | P@verb-partner-position a=DEFINITE tanteremben=classroom+in | V@verb-after-focus van=be+he .
    story.5:
      say: L de=but | S a=DEFINITE gyerekek=child+PLURAL | V nincsenek=be+not | P@verb-partner-position ott=there .
    story.6:
      say: S Sára=sara | T@focus-before-verb kilenc=nine órakor=oclock+at | V@verb-after-focus telefonál=call:telefonál .
    story.7:
      say: X Omar=omar , | T ma=today | S@verb-partner-position ünnepnap=holiday | V van=be !
  questions:
    - Hol reggelizik Omar? | A buszon. | Otthon. | Az iskolában.
    - Mikor telefonál Sára? | Kilenc órakor. | Nyolc órakor. | Éjszaka.

yes-and-no:
  title: Igen és nem
  patterns:
    saying-no:
      name: Tagadás
      shape:
        - S nem V O
        - S nincs P
      notes: negation-before-verb verb-partner-position negative-verb(nincs)
      forms:
        - húst eszem → nem eszem húst
        - van → nincs
    yes-no-questions:
      name: Eldöntendő kérdések
      shape:
        - V O ?
        - S P V ?
      notes: question-by-intonation
      forms: Tudják a címet. → Tudják a címet?
  sentences:
    saying-no.1:
      say: X nem=not@negation-with(nem) | V eszem=eat+i | O@verb-partner-position húst=meat+ACCUSATIVE .
      also: O X V
      not: nem eszem > eszem nem @negation-before-verb / ne eszem / nincs eszem @negation-with(nem)
    saying-no.2:
      say: S Mia=mia | X nem=not@negation-with(nem) | V iszik=drink | O@verb-partner-position kávét=coffee+ACCUSATIVE .
      also: (S X-V O)
      not: nem iszik kávét > iszik kávét nem @negation-before-verb / nincs iszik kávét @negation-with(nem) / nem iszik kávé @object-case(ACCUSATIVE)
    saying-no.3:
      say: X bocsánat=sorry , | Xb nem=not@negation-with(nem) | V értem=understand+i .
      also: Xb V , X
    saying-no.4:
      say: X nem=not@negation-with(nem) | V vagyunk=be+we | C@verb-partner-position turisták=tourist+PLURAL .
      also:
        - X C V
        - C X V
    saying-no.5:
      say: S a=DEFINITE telefon=phone | V nincs=be+not@negative-verb(nincs) | P@verb-partner-position a=DEFINITE táskában=bag+in .
      also:
        - V (S P) / P V S
        - a telefon nem a táskában van.
        - nem a táskában van a telefon.
      not: nincs > nem van @contraction(nem,van) / nem nincs @negative-verb(nincs) / nincsenek @verb-agrees
    yes-no-questions.1:
      say: V beszél=speak+you+POLITE@form-matches-listener | M angolul=english+ADVERBIAL ?
      notes: question-by-intonation
      also: M V
      not: beszél angolul > beszélsz angolul @form-matches-listener / beszél angol / beszél angolban @form-of-word(angol,angolul)
    yes-no-questions.2:
      say: S@verb-partner-position szükséged=necessity+your>need+you@possessive-ending | V van=exist>need | O segítségre=help-noun+SUBLATIVE@verb-takes-case(szüksége_van,SUBLATIVE) ?
      notes: question-by-intonation
      also: O V S / V S O
      not: segítségre > segítséget / segítség @verb-takes-case(szüksége_van,SUBLATIVE) / segítségra @vowel-harmony
    yes-no-questions.3:
      say: V@emphasis-first megáll=stop | P itt=here | S a=DEFINITE vonat=train ?
      notes: question-by-intonation
      also: (V P S)
    yes-no-questions.4:
      say: S Leó=leo | P@verb-partner-position a=DEFINITE szállodában=hotel+in | V van=be ?
      notes: question-by-intonation
      also: P V S
    yes-no-questions.5:
      say: V tudják=know+they@verb-marks-definite-object | O a=DEFINITE címet=address+ACCUSATIVE ?
      notes: question-by-intonation
      also: O V
      not: tudják a címet > tudnak a címet @verb-marks-definite-object / tudják a cím @object-case(ACCUSATIVE) / tudják az címet @form-by-next-sound(a)
    story.1:
      say: S a=DEFINITE macska=cat | X nem=not | V eszik=eat , | L2 és=and | S2 Silva_úr=mr-silva | V2 felhívja=call | O2 Sárát=sara .
      clauses: 2=main
    story.2:
      say: V@emphasis-first kell=need:kell | S gyógyszer=medicine | E a=DEFINITE macskának=cat+DATIVE ?
    story.3:
      say: X sajnálom=sorry:sajnálom , | Xb nem=not | V tudom=know+i .
    story.4:
      say: T este=evening+in | S Sára=sara | V meglátja=see:meglát | O Tomot=tom és=and a=DEFINITE macskát=cat | P a=DEFINITE kertben=garden+in .
    story.5:
      say: X Tom=tom , | S@focus-before-verb te=you | V@verb-after-focus eteted=feed | O a=DEFINITE macskát=cat ?
    story.6:
      say: X igen=yes , | L és=and | S@subject-before-verb Mia=mia is=also | V eteti=feed | O a=DEFINITE macskát=cat .
    story.7:
      say: X Silva_úr=mr-silva , | E a=DEFINITE macskának=cat+DATIVE | Xb nem=not | V kell=need:kell | S orvos=doctor !
  questions:
    - Hol látja meg Sára a macskát? | A kertben. | Az ágy alatt. | A folyó közelében.
    - Ki eteti a macskát? | Tom és Mia. | Sára és Omar. | Leó és Nina.

family:
  title: Család
  patterns:
    having-something:
      name: Kinek mije van
      shape:
        - E+nak van S+ja
        - van S+m
        - nincs S+m
      notes: have-as-existence(van) possessive-ending owner-case(DATIVE)
      forms:
        - kutyám, kutyád, kutyája
        - kutyánk, kutyátok, kutyájuk
    whose-it-is:
      name: Mi kié
      shape:
        - ez a C+m
        - S Sára C+e
      notes: possessive-ending owner-before-thing
      forms:
        - család → a családom
        - esernyő → a te esernyőd
        - férj → Sára férje
        - szülők → a szüleink
  sentences:
    having-something.1:
      say: E Tomnak=tom+DATIVE@owner-case(DATIVE) | V van=exist>have@have-as-existence(van) | S [ egy=INDEFINITE ] kutyája=dog+his@possessive-ending .
      also: V (E S) / S V E / E S V
      not: Tomnak van egy kutyája > Tom van egy kutyája @owner-case(DATIVE) / Tomnak van egy kutya / Tomnak van egy kutyát @possessive-ending
    having-something.2:
      say: V@verb-before-new-subject van=exist>have@have-as-existence(van) | S [ egy=INDEFINITE ] bátyám=older-brother+my@possessive-ending .
      also: S V
    having-something.3:
      say: V@verb-before-new-subject vannak=exist>have | S gyerekei=child+PLURAL+your+POLITE@possessive-ending ?
      also: S V
      not: vannak gyerekei > van gyerekei @verb-agrees / vannak gyerekeid @form-matches-listener / vannak gyerekeket @possessive-ending
    having-something.4:
      say: V@verb-before-new-subject van=exist>have@have-as-existence(van) | S [ egy=INDEFINITE ] lányuk=daughter+their@possessive-ending .
      also: S V
    having-something.5:
      say: V@verb-before-new-subject nincs=exist+not>have+not@absence-with(nincs) | S autónk=car+our@possessive-ending .
      also: S V
      not: nincs autónk > nem van autónk @contraction(nem,van) / nincs autónkat @have-as-existence(van) / nincsenek autónk @verb-agrees
    whose-it-is.1:
      say: S ez=this | C a=DEFINITE családom=family+my@possessive-ending .
      not: a családom > az én család / az enyém család @possessive-ending / a családem @vowel-harmony
      also: ez az én családom.
    whose-it-is.2:
      say: S Omar=omar | C Sára=sara@owner-before-thing férje=husband+her@possessive-ending .
      notes: no-verb-be
      also: C S
      not: Sára férje > Sára férj / Sáráé férj @possessive-ending / Sára férja @vowel-harmony
    whose-it-is.3:
      say: S ez=this | C a=DEFINITE te=your esernyőd=umbrella+your@possessive-ending ?
      also: C S
      not: esernyőd > esernyő / esernyője / esernyőm @possessive-ending
    whose-it-is.4:
      say: S [ az=DEFINITE ] anyja=mother+her@possessive-ending | C ápolónő=nurse:ápolónő .
      notes: no-verb-be
      also: C S
    whose-it-is.5:
      say: E [ a=DEFINITE ] szüleinknek=parent+PLURAL+our+DATIVE@possessive-ending | V van=exist>have | S [ egy=INDEFINITE ] tanyájuk=farm+their@possessive-ending .
      also: V (E S) / S V E / E S V
    story.1:
      say: S Mia=mia | V talál=find | O egy=INDEFINITE fényképet=photo | P Silva_úr=mr-silva könyvében=book+his+in .
    story.2:
      say: P a=DEFINITE fényképen=photo+on | S egy=INDEFINITE fiatal=young férfi=man | V ül=sit>be | Pb egy=INDEFINITE motoron=motorcycle+on .
    story.3:
      say: S ez=this | C az=DEFINITE ön=your+POLITE fia=son ?
    story.4:
      say: X nem=no , | C@topic-first az=that | S@focus-before-verb én=i | V@verb-after-focus vagyok=be !
    story.5:
      say: S a=DEFINITE motor=motorcycle | P@verb-partner-position a=DEFINITE garázsomban=garage+my+in | V van=be , | L2 és=and | E2 nálam=i+at | V2 van=be>have | S2 a=DEFINITE kulcs=key .
      clauses: 2=main
    story.6:
      say: V@verb-before-new-subject van=exist>have | T ma=today | S ideje=time+your ?
    story.7:
      say: T délután=afternoon+in | S a=DEFINITE szomszédok=neighbor+PLURAL | V meglátják=see:meglát | O Miát=mia és=and Silva_urat=mr-silva | P a=DEFINITE motoron=motorcycle+on !
  questions:
    - Hol találja meg Mia a fényképet? | Egy könyvben. | Egy táskában. | A garázsban.
    - Ki az a férfi a fényképen? | Silva úr. | Silva úr fia. | Sára férje.

at-home:
  title: Otthon
  patterns:
    describing-things:
      name: Mi milyen
      shape:
        - S C
        - C S
        - C V
      notes: no-verb-be adjective-agrees
      forms:
        - A törölköző tiszta. → A törölközők tiszták.
        - én → fáradt vagyok
    what-is-there:
      name: Hol mi van
      shape:
        - van S P
        - P S van
        - nincs S P
      notes: existence-with(van) absence-with(nincs)
      forms:
        - van → vannak
        - nincs → nincsenek
  sentences:
    describing-things.1:
      say: S a=DEFINITE konyha=kitchen | C kicsi=small .
      notes: no-verb-be
      also: C S
      not: kicsi > kicsi van @no-verb-be / kis @word-for-this-sense(kicsi,kis) / kicsik @adjective-agrees
    describing-things.2:
      say: C hideg=cold | S a=DEFINITE víz=water .
      notes: no-verb-be
      also: S C
      not: hideg > hideg van / van hideg @no-verb-be / hidegek @adjective-agrees
    describing-things.3:
      say: C gyönyörű=beautiful | S a=DEFINITE háza=house+your+POLITE@possessive-ending !
      notes: no-verb-be
      also:
        - S C
        - háza gyönyörű!
    describing-things.4:
      say: C tiszták=clean+PLURAL@adjective-agrees | S a=DEFINITE törölközők=towel+PLURAL ?
      also: S C
      not: tiszták > tiszta @adjective-agrees / tiszták vannak / vannak tiszták @no-verb-be
    describing-things.5:
      say: M nagyon=very | C fáradt=tired | V@verb-after-object vagyok=be+i@subject-in-verb .
      also: C V M
    what-is-there.1:
      say: V@verb-before-new-subject van=exist@existence-with(van) | S@existing-thing-after-verb [ egy=INDEFINITE ] fa=tree | P a=DEFINITE kertben=garden+in .
      also: P (V S) / V P S / S V P
      not: van egy fa > vannak egy fa @verb-agrees / van egy fát @subject-case(NOMINATIVE) / van fa egy @word-before-noun(egy)
    what-is-there.2:
      say: P a=DEFINITE polcon=shelf+on | S@verb-partner-position csészék=cup+PLURAL | V vannak=exist@existence-with(vannak) .
      also: S V P / V (S P) / P V S
      not: polcon csészék vannak > polcon csészék van @verb-agrees / polcen csészék vannak @vowel-harmony / polcra csészék vannak @place-marker(-on)
    what-is-there.3:
      say: V@verb-before-new-subject van=exist@existence-with(van) | S@existing-thing-after-verb zuhanyzó=shower | P a=DEFINITE fürdőszobában=bathroom+in ?
      also: P (V S) / V P S / S V P
    what-is-there.4:
      say: V@verb-before-new-subject nincs=exist+none@absence-with(nincs) | S tej=milk | P a=DEFINITE hűtőben=fridge+in .
      also: P (V S) / V P S / S V P
      not: nincs > nem van / van nem @absence-with(nincs) / nincsenek @verb-agrees
    what-is-there.5:
      say: S@verb-partner-position [ egy=INDEFINITE ] egér=mouse | V van=exist@existence-with(van) | P [ a=DEFINITE ] szobámban=room+my+in !
      also: P (V S) / V (P S)
    story.1:
      say: S Mia=mia lakása=apartment+her | C szép=nice , | L2 de=but | V2@verb-before-new-subject nincs=exist+none | P2 benne=it+in | S2 szék=chair .
      clauses: 2=main
    story.2:
      say: T@focus-before-verb ma=today | V@verb-after-focus van=be | S a=DEFINITE születésnapja=birthday+her , | L2 és=and | C2 egyedül=alone | V2 van=be+she .
      clauses: 2=main
    story.3:
      say: T este=evening+in | O@verb-partner-position zajt=noise | V hall=hear+she .
    story.4:
      say: S@verb-partner-position emberek=people | V vannak=exist | P az=DEFINITE ajtónál=door+at !
    story.5:
      say: C a=DEFINITE szomszédai=neighbor+PLURAL+her | S azok=that+PLURAL>they .
    story.6:
      say: S Tom=tom | O@verb-partner-position tortát=cake | V hoz=bring , | L2 és=and | S2 mindenki=everyone | V2 hoz=bring | O2 egy=INDEFINITE széket=chair .
      clauses: 2=main
    story.7:
      say: T most=now | C tele=full | V@verb-after-object van=be | S a=DEFINITE lakás=apartment , | L2 és=and | S2 Mia=mia | C2 boldog=happy .
      clauses: 2=main
  questions:
    - Ki van az ajtónál? | Mia szomszédai. | Mia szülei. | Mia bátyja.
    - Mit hoz mindenki? | Egy széket. | Egy csészét. | Egy könyvet.

food:
  title: Ételek
  patterns:
    liking-things:
      name: Ki mit szeret
      shape:
        - szeretem a O+t
        - S szereti a O+t
      notes: like-with(szeret) definite-for-general verb-marks-definite-object
      forms:
        - szeretem, szereted, szereti
        - szeretjük, szeretitek, szeretik
    wanting-and-ordering:
      name: Kérés és rendelés
      shape:
        - kérek egy O+t
        - O+t kérek szépen
      notes: want-with(kér) object-case(ACCUSATIVE) verb-marks-definite-object
      forms:
        - kérek, kérsz, kér
        - kérünk, kértek, kérnek
        - kérek egy salátát → kérem a salátát
  sentences:
    liking-things.1:
      say: V szeretem=like+i@verb-marks-definite-object | O a=DEFINITE@definite-for-general csokoládét=chocolate+ACCUSATIVE .
      also: O V
      not: szeretem a csokoládét > szeretek a csokoládét @verb-marks-definite-object / szeretem csokoládét @definite-for-general / szeretem a csokoládé @object-case(ACCUSATIVE)
    liking-things.2:
      say: V szereted=like+you@verb-marks-definite-object | O a=DEFINITE@definite-for-general sajtot=cheese+ACCUSATIVE ?
      also: O V
      not: szereted a sajtot > szeretsz a sajtot @verb-marks-definite-object / szereted sajtot @definite-for-general / szereted a sajt @object-case(ACCUSATIVE)
    liking-things.3:
      say: S [ a=DEFINITE ] lányom=daughter+my | X nem=not | V szereti=like@verb-marks-definite-object | O a=DEFINITE zöldséget=vegetable+ACCUSATIVE .
      also: (S X-V O)
    liking-things.4:
      say: V szeretjük=like+we | O ezt=this+ACCUSATIVE@word-agrees-with(ezt,éttermet) az=DEFINITE@word-needed(az) éttermet=restaurant+ACCUSATIVE .
      also: O V
      not: ezt az éttermet > ez az éttermet @word-agrees-with(ezt,éttermet) / ezt éttermet @word-needed(az) / ezt az étterem @object-case(ACCUSATIVE)
    liking-things.5:
      say: S a=DEFINITE gyerekek=child+PLURAL | V imádják=love:imád@verb-marks-definite-object | O a=DEFINITE fagylaltot=ice-cream+ACCUSATIVE .
      also: V (S O) / O (V S) / S O V
    wanting-and-ordering.1:
      say: V akarok=want+i@want-with(akar) | O egy=INDEFINITE szendvicset=sandwich+ACCUSATIVE .
      also:
        - O V
        - szendvicset akarok.
        - akarok szendvicset.
      not: akarok egy szendvicset > akarom egy szendvicset @verb-marks-definite-object / akarok egy szendvics @object-case(ACCUSATIVE) / akarek egy szendvicset @vowel-harmony
    wanting-and-ordering.2:
      say: V kér=want:kér+you+POLITE@want-with(kér) | O cukrot=sugar+ACCUSATIVE@stem-changes(cukor) ?
      also: O V
      not: kér cukrot > kérsz cukrot @form-matches-listener / kéri cukrot @verb-marks-definite-object / kér cukor @object-case(ACCUSATIVE)
    wanting-and-ordering.3:
      say: S [ ő=she ] | X nem=not | V kér=want:kér@want-with(kér) | O@verb-partner-position rizst=rice+ACCUSATIVE .
      also:
        - (S O) X V / O X V S
        - X V S O
    wanting-and-ordering.4:
      say: O@focus-before-verb egy=INDEFINITE salátát=salad+ACCUSATIVE | V@verb-after-focus kérek=want:kér+i@want-with(kér) | X [ szépen=nice+ADVERBIAL>please@request-with(szépen) ] .
      also:
        - V X O
        - salátát kérek szépen.
        - kérek szépen salátát.
      not: salátát kérek > saláta kérek / salátával kérek @object-case(ACCUSATIVE) / salátát kérok @vowel-harmony
    wanting-and-ordering.5:
      say: O@focus-before-verb gyümölcslevet=juice+ACCUSATIVE@stem-changes(gyümölcslé) | V@verb-after-focus kérünk=want:kér+we@want-with(kér) | X [ szépen=nice+ADVERBIAL>please ] .
      also: V X O
    story.1:
      say: S Sára=sara | C éhes=hungry , | L2 és=and | O2@verb-partner-position levest=soup | V2 szeretne=want:szeretne .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V főz=cook , | L2 de=but | S2 a=DEFINITE levese=soup+his | C2 nagyon=very sós=salty .
      clauses: 2=main
    story.3:
      say: V@emphasis-first ízlik=like:ízlik | S a=DEFINITE levesem=soup+my ?
    story.4:
      say: S a=DEFINITE tál=bowl | V tetszik=like:tetszik .
    story.5:
      say: S Omar=omar | V megkóstolja=taste-verb | O a=DEFINITE levest=soup , | L2 és=and | V2 felhív=call | O2 egy=INDEFINITE éttermet=restaurant .
      clauses: 2=main
    story.6:
      say: O@focus-before-verb egy=INDEFINITE pizzát=pizza | V@verb-after-focus kérünk=want:kér+we | X szépen=nice+ADVERBIAL>please .
    story.7:
      say: S a=DEFINITE pincér=waiter | T már=already | V tudja=know | O a=DEFINITE címüket=address+their .
  questions:
    - Mi tetszik Sárának? | A tál. | A leves. | A kenyér.
    - Mit rendel Omar? | Pizzát. | Salátát. | Rizst.

shopping:
  title: Vásárlás
  patterns:
    what-kind:
      name: Milyen dologról van szó
      shape:
        - V egy fehér O+t
        - V a piros S
      notes: adjective-before-noun word-never-changes(fehér)
      forms: fehér ing → fehér inget → fehér ingek
    counting-and-amounts:
      name: Számok és mennyiségek
      shape:
        - S V három O+t
        - sok S van P
      notes: singular-after-number
      forms:
        - tojás → hat tojás
        - kettő → két üveg víz
  sentences:
    what-kind.1:
      say: O@focus-before-verb [ egy=INDEFINITE ] fehér=white@adjective-before-noun inget=shirt+ACCUSATIVE | V@verb-after-focus szeretnék=want:szeretne+i .
      also: V O
      not: fehér inget > fehéret inget @word-never-changes(fehér) / inget fehér @adjective-before-noun / fehér ing @object-case(ACCUSATIVE)
    what-kind.2:
      say: E Ninának=nina+DATIVE@experiencer-case(DATIVE) | S@verb-partner-position új=new@adjective-before-noun cipő=shoe | V kell=need:kell .
      also: S V E / E V S / V (E S)
      not: új cipő > cipő új @adjective-before-noun / újak cipő @word-never-changes(új) / új cipőt @liked-thing-is-subject(kell)
    what-kind.3:
      say: V@verb-before-new-subject van=exist>have | S [ egy=INDEFINITE ] nagy=big@adjective-before-noun doboza=box+your+POLITE ?
      also: S V
    what-kind.4:
      say: V@emphasis-first tetszik=like:tetszik@liked-thing-is-subject(tetszik) | E neki=she+DATIVE | S a=DEFINITE piros=red@adjective-before-noun ruha=dress .
      also: (V E S)
      not: a piros ruha > piros a ruha @word-before-word(a,piros) / a piros ruhát @liked-thing-is-subject(tetszik) / a pirosat ruha @word-never-changes(piros)
    what-kind.5:
      say: S ez=this>that | C [ egy=INDEFINITE ] jó=good@adjective-before-noun ár=price .
      notes: no-verb-be
      also: jó ár ez.
    counting-and-amounts.1:
      say: S Tom=tom | V vesz=buy | O három=three paradicsomot=tomato+ACCUSATIVE@singular-after-number .
      also: S O V / O V S / V (S O)
      not: három paradicsomot > három paradicsomokat @singular-after-number / hármat paradicsomot @word-never-changes(három) / három paradicsom @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: O@focus-before-verb hat=six tojásra=egg+SUBLATIVE@singular-after-number | V@verb-after-focus van=exist>need | S@verb-partner-position szükségünk=necessity+our>need+we .
      also: S V O
      not: tojásra > tojásokra @singular-after-number / tojást @verb-takes-case(szüksége_van,SUBLATIVE) / tojásre @vowel-harmony
    counting-and-amounts.3:
      say: O@focus-before-verb két=two üveg=bottle@singular-after-number vizet=water+ACCUSATIVE | V@verb-after-focus kérek=want:kér+i .
      also: V O
      not: üveg vizet > üvegek vizet / üveg vizeket @singular-after-number / üveg víz @object-case(ACCUSATIVE)
    counting-and-amounts.4:
      say: P ebben=this+in@word-agrees-with(ebben,utcában) az=DEFINITE utcában=street+in | S@focus-before-verb sok=many bolt=store@singular-after-number | V@verb-after-focus van=exist .
      also: S V P / P V S / V (S P)
    counting-and-amounts.5:
      say: V@verb-before-new-subject van=exist>have | S egy=INDEFINITE kis=small>a-little pénzem=money+my@possessive-ending .
      also: S V
    story.1:
      say: S Leó=leo | O@verb-partner-position új=new kabátot=coat | V akar=want .
    story.2:
      say: S ő=he és=and Mia=mia | P@verb-partner-position egy=INDEFINITE drága=expensive boltban=store+in | V van=be .
    story.3:
      say: S Leó=leo | V felpróbál=try-on | O öt=five fekete=black és=and négy=four kék=blue kabátot=coat .
    story.4:
      say: S ezek=this+PLURAL a=DEFINITE kabátok=coat+PLURAL | X nem=not | V tetszenek=like:tetszik | E neki=he+DATIVE .
    story.5:
      say: T aztán=then | V meglát=see:meglát+he | O egy=INDEFINITE barna=brown kabátot=coat | P egy=INDEFINITE széken=chair+on .
    story.6:
      say: O@focus-before-verb ezt=this a=DEFINITE gyönyörű=beautiful kabátot=coat | V@verb-after-focus akarom=want+i !
    story.7:
      say: X Leó=leo , | S az=that | C a=DEFINITE te=your régi=old kabátod=coat+your .
  questions:
    - Hány fekete kabátot próbál fel Leó? | Ötöt. | Négyet. | Kettőt.
    - Melyik kabát tetszik Leónak? | A régi kabátja. | Egy kék kabát. | Mia kabátja.

getting-to-know-you:
  title: Ismerkedés
  patterns:
    asking-what-who:
      name: Mi? Ki?
      shape:
        - mit V S ?
        - ki S ?
      notes: question-word-before-verb object-case(ACCUSATIVE)
      forms:
        - mi → mit
        - ki → kit, kinek
    asking-where-when:
      name: Hol? Mikor?
      shape:
        - hol V S ?
        - S mikor V ?
      notes: question-word-before-verb topic-first
  sentences:
    asking-what-who.1:
      say: O mit=what+ACCUSATIVE@object-case(ACCUSATIVE) | V tanulsz=study+you ?
      not: mit tanulsz > mi tanulsz @object-case(ACCUSATIVE) / mit tanulod @verb-marks-definite-object / mit tanul @form-matches-listener
    asking-what-who.2:
      say: C mi=what | S a=DEFINITE neve=name+your+POLITE@possessive-ending ?
      notes: no-verb-be
      also: S C
    asking-what-who.3:
      say: C ki=who | S az=that a=DEFINITE magas=tall nő=woman ?
      notes: no-verb-be
      also:
        - S C
        - ki a magas nő?
    asking-what-who.4:
      say: O mit=what+ACCUSATIVE@object-case(ACCUSATIVE) | V jelent=mean | S ez=this a=DEFINITE szó=word ?
      also: S O V
      not: mit jelent ez a szó > mit ez a szó jelent @question-word-before-verb / mi jelent ez a szó @object-case(ACCUSATIVE) / mit jelenti ez a szó @verb-marks-definite-object
    asking-what-who.5:
      say: E kinek=who+DATIVE@owner-case(DATIVE) | V van=exist>have | S kérdése=question+POSSESSIVE ?
      also: S E V
      not: kinek van kérdése > ki van kérdése / kit van kérdése @owner-case(DATIVE) / kinek kérdése van @question-word-before-verb
    asking-where-when.1:
      say: P hol=where | V laksz=live:lakik+you@subject-in-verb ?
      not: hol laksz > hová laksz @word-for-this-sense(hol,hová) / honnan laksz @word-for-this-sense(hol,honnan) / hol lakik @form-matches-listener
    asking-where-when.2:
      say: T mikor=when@question-word-before-verb | V kezdődik=start:kezdődik | S a=DEFINITE buli=party ?
      also: S T V
      not: mikor kezdődik a buli > mikor a buli kezdődik @question-word-before-verb / amikor kezdődik a buli @word-for-this-sense(mikor,amikor) / mikor kezdi a buli @transitive-pair(kezdődik,kezd)
    asking-where-when.3:
      say: P hol=where@question-word-before-verb | V van=be | S a=DEFINITE mosdó=restroom ?
      also:
        - S P V
        - P S ~V
    asking-where-when.4:
      say: T mikor=when@question-word-before-verb | V zár=close:zár | S a=DEFINITE könyvtár=library ?
      also: S T V
    asking-where-when.5:
      say: P hol=where@question-word-before-verb | V vannak=be | S [ a=DEFINITE ] vendégeink=guest+PLURAL+our ?
      also: S P V
      not: hol vannak a vendégeink > hol a vendégeink vannak @question-word-before-verb / hol van a vendégeink @verb-agrees / hová vannak a vendégeink @word-for-this-sense(hol,hová)
    story.1:
      say: S Leó=leo | M egy=INDEFINITE nővel=woman+with | V beszélget=talk | P a=DEFINITE vonaton=train+on .
    story.2:
      say: S ön=you+POLITE | P hol=where | V@verb-after-focus dolgozik=work ?
    story.3:
      say: P@focus-before-verb egy=INDEFINITE irodában=office+in | V@verb-after-focus dolgozom=work+i | Pb a=DEFINITE régi=old híd=bridge közelében=near .
    story.4:
      say: S@subject-before-verb a=DEFINITE húgom=younger-sister+my is=also | P@focus-before-verb ott=there | V@verb-after-focus dolgozik=work , | L2 és=and | C2 nagyon=very szigorú=strict | S2 a=DEFINITE főnöke=boss+her !
      clauses: 2=main
    story.5:
      say: C mi=what | S a=DEFINITE húga=younger-sister+your neve=name+her ?
    story.6:
      say: C Mia=mia | S a=DEFINITE neve=name+her .
    story.7:
      say: S@focus-before-verb én=i | V@verb-after-focus vagyok=be | C az=DEFINITE ő=her nagyon=very szigorú=strict főnöke=boss+her .
  questions:
    - Hol van az iroda? | A híd közelében. | A könyvtár közelében. | A szálloda közelében.
    - Ki az a nő a vonaton? | Mia főnöke. | Mia orvosa. | Mia szomszédja.

in-town:
  title: A városban
  patterns:
    going-and-coming:
      name: Honnan hová
      shape:
        - S P+ra V
        - S P+ból V
      notes: verb-partner-position destination-marker(-ra/-re) source-marker(-ból/-ből)
      forms:
        - piacra, piacon, piacról
        - Párizsba, Párizsban, Párizsból
        - az állomástól az irodáig
    giving-instructions:
      name: Utasítások
      shape:
        - V ki O
        - ne V el O
      notes: command-form verb-partner-position negative-command-with(ne)
      forms:
        - vár → várj, várjon, várjanak
        - kinyit → nyisd ki, nyissa ki
        - elfelejt → ne felejtsd el
  sentences:
    going-and-coming.1:
      say: S Tom=tom | P@verb-partner-position a=DEFINITE piacra=market+to@destination-marker(-ra) | V megy=go .
      also:
        - P V S / S V P / V (S P)
        - Tom piacra megy.
      not: piacra > piac / piacot @destination-marker(-ra) / piacre @vowel-harmony
    going-and-coming.2:
      say: S ez=this a=DEFINITE vonat=train | P@focus-before-verb Párizsból=paris+from@source-marker(-ból) | V@verb-after-focus jön=come .
      also: P V S / S V P
      not: Párizsból > Párizsből @vowel-harmony / Párizsról @word-for-this-sense(-ból,-ról) / Párizs @source-marker(-ból)
    going-and-coming.3:
      say: S ez=this a=DEFINITE busz=bus | P@verb-partner-position a=DEFINITE repülőtérre=airport+to@destination-marker(-re) | V megy=go ?
      also: P V S / S V P / V (S P) / P S V
      not: repülőtérre > repülőtérra @vowel-harmony / repülőtér / repülőteret @destination-marker(-re)
    going-and-coming.4:
      say: T szombatonként=saturday+every | P@verb-partner-position [ a=DEFINITE ] strandra=beach+to@destination-marker(-ra) | V@verb-after-focus járunk=go:jár+we@motion-verb-kind(jár) .
      also: P V T / T V P / V (T P) / P T V
    going-and-coming.5:
      say: P az=DEFINITE állomástól=station+from@source-marker(-tól) | Pb az=DEFINITE irodáig=office+to@destination-marker(-ig) | M@focus-before-verb gyalog=walk:gyalog | V@verb-after-focus megyek=go+i .
      also:
        - (P Pb M-V)
        - P Pb V M / P V M Pb
    giving-instructions.1:
      say: X [ kérem=please ] , | V nyissa=open+IMPERATIVE+POLITE@command-form | Vb ki=open+PART@split-verb(kinyit) | O az=DEFINITE ajtót=door+ACCUSATIVE !
      also: V Vb O , X / V Vb , X , O / X , O V Vb / O V Vb , X
      not: nyissa ki > ki nyissa @verb-partner-position / nyisd ki @form-matches-listener / nyisson ki @verb-marks-definite-object
    giving-instructions.2:
      say: P a=DEFINITE sarkon=corner+at | V@verb-after-opener forduljon=turn+IMPERATIVE+POLITE@command-form | Pb@verb-partner-position jobbra=right-direction !
      also: V (P Pb) / P Pb V / Pb V P
    giving-instructions.3:
      say: V nézd=look:megnéz+IMPERATIVE@command-form | Vb [ meg=look:megnéz+PART@split-verb(megnéz) ] | O a=DEFINITE térképet=map+ACCUSATIVE !
      also: O V Vb
      not: nézd meg > meg nézd @verb-partner-position / nézz meg @verb-marks-definite-object / nézze meg @form-matches-listener
    giving-instructions.4:
      say: X ne=not@negative-command-with(ne) | V felejtsd=forget+IMPERATIVE | Vb el=forget+PART@split-verb(elfelejt) | O [ a=DEFINITE ] jegyedet=ticket+your !
      also: O X V Vb / Vb X V O / O Vb X V
      not: ne felejtsd el > nem felejtsd el @negative-command-with(ne) / ne el felejtsd @verb-partner-position / ne felejts el @verb-marks-definite-object
    giving-instructions.5:
      say: X [ kérem=please ] , | P@focus-before-verb itt=here | V@verb-after-focus várjanak=wait+IMPERATIVE+POLITE+PLURAL@form-matches-listener !
      also: X , V P / (P V) , X / V , X , P
    story.1:
      say: S Mia=mia | P@verb-partner-position a=DEFINITE parkba=park+to | V megy=go | M Tom=tom kutyájával=dog+his+with .
    story.2:
      say: V elfelejti=forget+she | O a=DEFINITE hazautat=way-route:hazaút+home , | L2 és=and | V2 felhívja=call | O2 Tomot=tom .
      clauses: 2=main
    story.3:
      say: X ne=not | V aggódj=worry+IMPERATIVE , | V2 kövesd=follow+IMPERATIVE | O2 a=DEFINITE kutyát=dog !
      clauses: 2=main
    story.4:
      say: S a=DEFINITE kutya=dog | P a=DEFINITE parkból=park+from | Pb@verb-partner-position a=DEFINITE piacra=market+to | V fut=run .
    story.5:
      say: P ott=there | S a=DEFINITE kutya=dog | V leül=sit:leül , | L2 és=and | O2@focus-before-verb egy=INDEFINITE nagy=big csontot=bone | V2@verb-after-focus néz=look .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V vár=wait | T tíz=ten percet=minute , | T2 aztán=then | V2 megveszi=buy:megvesz | O2 a=DEFINITE csontot=bone .
      clauses: 2=main
    story.7:
      say: T most=now már=already | V emlékszik=remember | S a=DEFINITE kutya=dog | O a=DEFINITE hazaútra=way-route:hazaút+home !
  questions:
    - Hová fut a kutya? | A piacra. | Az állomásra. | A strandra.
    - Mit vesz Mia? | Egy csontot. | Egy térképet. | Egy jegyet.

free-time:
  title: Szabadidő
  patterns:
    being-able:
      name: Ki mit tud
      shape:
        - tudok Vb+ni
        - S nem tud Vb+ni
      notes: ability-with(tud) verb-form-after(tud,INFINITIVE)
      forms:
        - tudok, tudsz, tud, tudunk
        - úszik → úszni
        - jön → jönni
    how-often:
      name: Milyen gyakran
      shape:
        - S T V
        - T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - mindig, gyakran, néha
        - hét → hetente egyszer
  sentences:
    being-able.1:
      say: V tudok=can+i@ability-with(tud) | Vb úszni=swim+INFINITIVE .
      also: Vb V
      not: tudok úszni > tudok úszom / tudok úszik @verb-form-after(tud,INFINITIVE) / tudom úszni @verb-marks-definite-object
    being-able.2:
      say: S Omar=omar | V tud=can@ability-with(tud) | Vb gitározni=play-music:gitározik+guitar+INFINITIVE .
      also: V (S Vb) / S Vb V / Vb V S
      not: tud gitározni > tud gitározik @verb-form-after(tud,INFINITIVE) / tudja gitározni @verb-marks-definite-object / tudok gitározni @verb-agrees
    being-able.3:
      say: V tudsz=can+you@ability-with(tud) | Vb táncolni=dance+INFINITIVE ?
      also: Vb V
      not: tudsz táncolni > tudsz táncolsz @one-verb-changes / tudod táncolni @verb-marks-definite-object / tud táncolni @form-matches-listener
    being-able.4:
      say: S [ az=DEFINITE ] apám=father+my | X nem=not | V tud=can@ability-with(tud) | Vb énekelni=sing+INFINITIVE .
      also: (S X-V Vb)
    being-able.5:
      say: T holnap=tomorrow | V tudunk=can+we@ability-with(tud) | Vb jönni=come+INFINITIVE .
      also:
        - V (T Vb)
        - T Vb V / Vb V T
    how-often.1:
      say: S Leó=leo | T gyakran=often | V utazik=travel@present-for-habit .
      also: T V S / S V T
      not: gyakran utazik > gyakori utazik @word-for-this-sense(gyakran,gyakori) / gyakran utazni / gyakran utazom @verb-agrees
    how-often.2:
      say: T mindennap=every+day | V olvasok=read+i@present-for-habit .
      also: V T
      not: mindennap olvasok > minden napok olvasok @singular-after-number / mindennap olvasek @vowel-harmony / mindennapban olvasok @word-not-needed(-ban)
    how-often.3:
      say: T néha=sometimes | O@verb-partner-position régi=old filmeket=movie+PLURAL+ACCUSATIVE | V@verb-after-object nézünk=watch+we@present-for-habit .
      also: T V O / O V T / V (T O) / O T V
    how-often.4:
      say: P az=DEFINITE autóban=car+in | T mindig=always | O@verb-partner-position zenét=music+ACCUSATIVE | V@verb-after-object hallgat=listen+she@present-for-habit .
      also: T (O V) P / P T V O / T P V O / P O V T / O V (T P)
    how-often.5:
      say: Tb hetente=week+every | T@focus-before-verb egyszer=once | V@verb-after-focus teniszeznek=play:teniszezik+tennis+they .
      also: V Tb T / T V Tb / T Tb V / Tb V T
      not: egyszer > egy / első / egyet @form-of-word(egy,egyszer)
    story.1:
      say: S Nina=nina | T gyakran=often | V jár=go:jár | P a=DEFINITE folyóhoz=river+to , | L2 de=but | X2 nem=not | V2 tud=can+she | V2b úszni=swim .
      clauses: 2=main
    story.2:
      say: S Silva_úr=mr-silva | T minden=every reggel=morning | P ott=there | V úszik=swim .
    story.3:
      say: Vc meg=teach:megtanít+PART | V tud=can+you | Vb tanítani=teach:megtanít | O engem=i+ACCUSATIVE ?
    story.4:
      say: "X igen=yes , | L de=but | E nekem=i+DATIVE is=also | V kell=need:kell | S segítség=help-noun : | X2 nem=not | V2 tudok=can+i | O2 fényképet=photo | V2b küldeni=send ."
      clauses: 2=main
    story.5:
      say: T minden=every szombaton=saturday+on | M@focus-before-verb együtt=together | V@verb-after-focus gyakorolnak=practice-verb+they .
    story.6:
      say: S Nina=nina | T most=now már=already | V tud=can | Vb úszni=swim .
    story.7:
      say: S Silva_úr=mr-silva | L pedig=and:pedig | T mindennap=every+day | O@focus-before-verb húsz=twenty fényképet=photo | V@verb-after-focus küld=send | M a=DEFINITE macskájáról=cat+his+about !
  questions:
    - Milyen gyakran gyakorol együtt Nina és Silva úr? | Minden szombaton. | Minden reggel. | Minden vasárnap.
    - Mi van Silva úr fényképein? | A macskája. | A kertje. | A folyó.
