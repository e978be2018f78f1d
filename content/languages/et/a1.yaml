first-sentences:
  title: Esimesed laused
  patterns:
    who-does-what:
      name: Kes mida teeb
      shape: S V O
      notes: subject-before-verb verb-agrees object-case(PARTITIVE)
      forms:
        - jooma → ma joon, sa jood, ta joob
        - jooma → me joome, te joote, nad joovad
        - tee → teed
        - leib → leiba
    who-someone-is:
      name: Kes keegi on
      shape: S V C
      notes: be-for-identity(olema) complement-case(NOMINATIVE) verb-agrees
      forms:
        - olema → ma olen, sa oled, ta on
        - olema → me oleme, te olete, nad on
  sentences:
    who-does-what.1:
      say: S Mia=mia | V joob=drink@verb-agrees | O teed=tea+PARTITIVE@object-case(PARTITIVE) .
      also: O V S
      not: joob > joon / jooma / joovad @verb-agrees
    who-does-what.2:
      say: S [ ma=i ] | V räägin=speak@verb-agrees | O inglise_keelt=english+PARTITIVE@object-case(PARTITIVE) .
      also: O (S V)
      not: räägin inglise_keelt > räägib inglise_keelt / rääkima inglise_keelt @verb-agrees / räägin inglise_keel @object-case(PARTITIVE)
    who-does-what.3:
      say: S [ me=we ] | V vajame=need@verb-agrees | O taksot=taxi+PARTITIVE@verb-takes-case(vajama,PARTITIVE) .
      also: O (S V)
      not: vajame taksot > vajame takso @verb-takes-case(vajama,PARTITIVE) / vajab taksot / vajavad taksot @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V ostab=buy@verb-agrees | O leiba=bread+PARTITIVE@partitive-amount(leiba) .
      also: O V S
      not: ostab leiba > ostab leib @object-case(PARTITIVE) / ostan leiba / ostma leiba @verb-agrees
    who-does-what.5:
      say: S lapsed=child+PLURAL | V söövad=eat@verb-agrees | O õunu=apple+PLURAL+PARTITIVE@object-case(PARTITIVE) .
      also: O V S
    who-someone-is.1:
      say: S Sara=sara | V on=be@be-for-identity(on) | C arst=doctor .
      not: on arst > arst @word-needed(on) / olen arst @verb-agrees / on arsti @complement-case(NOMINATIVE)
    who-someone-is.2:
      say: S [ ma=i ] | V olen=be@verb-agrees | C üliõpilane=student .
      not: olen > on / oled / olema @verb-agrees
    who-someone-is.3:
      say: S ta=he | V on=be@be-for-identity(on) | C õpetaja=teacher .
    who-someone-is.4:
      say: S [ me=we ] | V oleme=be@verb-agrees | C naabrid=neighbor+PLURAL@plural-form .
      not: oleme naabrid > on naabrid / olete naabrid @verb-agrees / oleme naaber @plural-form
    who-someone-is.5:
      say: S [ sa=you ] | V oled=be@verb-agrees | C kunstnik=artist !
      not: oled > on / olen / oleme @verb-agrees
    story.1:
      say: S Tom=tom ja=and Mia=mia | V on=be | C naabrid=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V küpsetab=cook:küpsetama | O kala=fish .
    story.3:
      say: S Mia=mia | V avab=open | O akna=window .
    story.4:
      say: S kass=cat | V varastab=steal | O kala=fish | Vb ära=steal+PART !
    story.5:
      say: S Tom=tom ja=and Mia=mia | V naeravad=laugh .
    story.6:
      say: S nad=they | V söövad=eat | O leiba=bread .
    story.7:
      say: T nüüd=now | V on=be | S nad=they | C sõbrad=friend+PLURAL .
  questions:
    - Kes avab akna? | Mia. | Tom. | Kass.
    - Mida Tom ja Mia söövad? | Leiba. | Kala. | Õunu.

daily-life:
  title: Igapäevaelu
  patterns:
    saying-when:
      name: Millal midagi toimub
      shape:
        - S V T
        - T V S
      notes: time-case(ADESSIVE) time-after-verb subject-after-verb-second
      forms:
        - hommik → hommikul
        - pühapäev → pühapäeval, pühapäeviti
        - üheksa → kell üheksa
    saying-where:
      name: Kus midagi on või toimub
      shape:
        - S V P+s
        - S V P+l
      notes: location-case(INESSIVE) postposition-takes-case(all,GENITIVE) place-after-verb
      forms:
        - haigla → haiglas
        - laud → laual
        - jõgi → jõe lähedal
  sentences:
    saying-when.1:
      say: S Niina=nina | V jookseb=run | T hommikul=morning+ADESSIVE@time-case(ADESSIVE) .
      also: T V S
      not: hommikul > hommik / hommikus / hommikule @time-case(ADESSIVE)
    saying-when.2:
      say: S [ ma=i ] | V töötan=work@verb-agrees | T täna=today .
      also: T (V S)
      not: töötan > töötab / töötad / töötama @verb-agrees
    saying-when.3:
      say: O@topic-first pank=bank | V@verb-second avatakse=open+IMPERSONAL@passive-with(avatakse) | T kell=oclock@time-marker(kell) üheksa=nine .
      also: T V O
      not: kell üheksa > üheksa kell @word-before-word(kell,üheksa) / kellal üheksa / kellas üheksa @word-never-changes(kell)
    saying-when.4:
      say: S [ me=we ] | V mängime=play | T pühapäeviti=sunday+every@form-of-word(pühapäev,pühapäeviti) | O jalgpalli=soccer .
      also:
        - S V O T / T (V S) O / O V S T
        - O S V T
    saying-when.5:
      say: S ta=he | V kirjutab=write | T öösel=night+ADESSIVE@form-of-word(öö,öösel) .
      also: T (V S)
      not: öösel > öö / ööle / öösse @form-of-word(öö,öösel)
    saying-where.1:
      say: S Sara=sara | V töötab=work | P haiglas=hospital+INESSIVE@location-case(INESSIVE) .
      also: P V S
      not: haiglas > haigla / haiglal / haiglasse @location-case(INESSIVE)
    saying-where.2:
      say: S [ ma=i ] | V elan=live | P jõe=river+GENITIVE lähedal=near@postposition-takes-case(lähedal,GENITIVE) .
      also: P (V S)
      not: jõe lähedal > lähedal jõe @word-after-noun(lähedal) / jõgi lähedal / jões lähedal @postposition-takes-case(lähedal,GENITIVE)
    saying-where.3:
      say: S võtmed=key+PLURAL | V on=be | P laual=table+ADESSIVE@location-case(ADESSIVE) .
      also: P V S
      not: laual > laud / lauale / laualt @location-case(ADESSIVE)
    saying-where.4:
      say: S kass=cat | V magab=sleep | P voodi=bed+GENITIVE all=under@postposition-takes-case(all,GENITIVE) .
      also: P V S
      not: voodi all > all voodi @word-after-noun(all) / voodit all @postposition-takes-case(all,GENITIVE) / voodi alla @word-for-this-sense(all,alla)
    saying-where.5:
      say: S [ me=we ] | V oleme=be | P kodus=home+INESSIVE@location-case(INESSIVE) .
      also: P V
    story.1:
      say: S Omar=omar | V töötab=work | P koolis=school+in .
    story.2:
      say: T täna=today | V ärkab=wake-up | S ta=he | Tb hilja=late-adv .
    story.3:
      say: S ta=he | V sööb=eat | O hommikusööki=breakfast | P bussis=bus+in .
    story.4:
      say: T kell=oclock kaheksa=eight | V on=be | S ta=he | P klassiruumis=classroom+in .
    story.5:
      say: L aga=but | S lapsi=child+PLURAL+PARTITIVE@negation-case(PARTITIVE) | P seal=there | V ei=not ole=be .
    story.6:
      say: T kell=oclock üheksa=nine | V helistab=call | S Sara=sara .
    story.7:
      say: X Omar=omar , | T täna=today | V on=be | S püha=holiday !
  questions:
    - Kus Omar hommikusööki sööb? | Bussis. | Kodus. | Koolis.
    - Millal Sara helistab? | Kell üheksa. | Kell kaheksa. | Öösel.

yes-and-no:
  title: Jah ja ei
  patterns:
    saying-no:
      name: Eitamine
      shape: S ei V O
      notes: negation-with(ei) plain-verb-with(ei)
      forms:
        - ma söön → ma ei söö
        - ta joob → ta ei joo
        - me oleme → me ei ole
    yes-no-questions:
      name: Küsimus, millele vastatakse jah või ei
      shape: kas S V O ?
      notes: question-with(kas) question-particle-first(kas)
      forms: Leo on hotellis. → Kas Leo on hotellis?
  sentences:
    saying-no.1:
      say: S ma=i | V ei=not@negation-with(ei) söö=eat@plain-verb-with(ei) | O liha=meat .
      also: (S O) V
      not: ei söö > ei söön / ei sööma @plain-verb-with(ei) / mitte söön @negation-with(ei)
    saying-no.2:
      say: S Mia=mia | V ei=not@negation-with(ei) joo=drink@plain-verb-with(ei) | O kohvi=coffee .
      also: (S O) V
      not: ei joo > ei joob / ei jooma @plain-verb-with(ei) / joo ei @negation-before-verb
    saying-no.3:
      say: X vabandust=sorry , | S [ ma=i ] | V ei=not@negation-with(ei) saa=understand | Vb aru=understand+PART@split-verb(aru_saama) .
      also: S V Vb , X
      not: ei saa > ei saan @plain-verb-with(ei) / saa ei @negation-before-verb / mitte saan @negation-with(ei)
    saying-no.4:
      say: S me=we | V ei=not@negation-with(ei) ole=be@plain-verb-with(ei) | C turistid=tourist+PLURAL .
      also: C S V
      not: ei ole > ei oleme / ei on @plain-verb-with(ei) / ei @word-needed(ole)
    saying-no.5:
      say: S telefon=phone | V ei=not@negation-with(ei) ole=be | P kotis=bag+in .
      also: (S P) V
    yes-no-questions.1:
      say: X [ kas=QUESTION@question-with(kas) ] | S [ te=you:teie+POLITE@polite-you(te) ] | V räägite=speak | O inglise_keelt=english ?
      also: X S O V / V S O
      not: kas te räägite > te räägite kas @question-particle-first(kas) / kas te räägid @verb-agrees / kes te räägite @word-for-this-sense(kas,kes)
    yes-no-questions.2:
      say: X [ kas=QUESTION@question-with(kas) ] | S [ sa=you ] | V vajad=need | O abi=help-noun ?
      also: X S O V / V S O
      not: kas sa vajad > sa kas vajad @question-particle-first(kas) / kas sa vajab / kas sa vajama @verb-agrees
    yes-no-questions.3:
      say: X [ kas=QUESTION@question-with(kas) ] | S rong=train | V peatub=stop | P siin=here ?
      also: X (S P V / P (V S)) / V S P
    yes-no-questions.4:
      say: X [ kas=QUESTION@question-with(kas) ] | S Leo=leo | V on=be | P hotellis=hotel+in ?
      also:
        - V S P
        - X S P V
      not: kas Leo on > Leo kas on @question-particle-first(kas) / kas Leo ole @verb-agrees / kas Leo @word-needed(on)
    yes-no-questions.5:
      say: X [ kas=QUESTION@question-with(kas) ] | S nad=they | V teavad=know | O aadressi=address ?
      also: X S O V / V S O
    story.1:
      say: S kass=cat | V ei=not söö=eat | L2 ja=and | S2 härra_Silva=mr-silva | V2 helistab=call | R2 Sarale=sara+to .
      clauses: 2=main
    story.2:
      say: X kas=QUESTION | S kass=cat | V vajab=need | O ravimit=medicine ?
    story.3:
      say: X vabandust=sorry , | S ma=i | V ei=not tea=know .
    story.4:
      say: T õhtul=evening+in | V näeb=see | S Sara=sara | P aias=garden+in | O Tomi=tom ja=and kassi=cat .
    story.5:
      say: X Tom=tom , | Xb kas=QUESTION | S sa=you | V toidad=feed | O kassi=cat ?
    story.6:
      say: X jah=yes , | L ja=and | S Mia=mia | V toidab=feed | O kassi=cat | Xb ka=also .
    story.7:
      say: X härra_Silva=mr-silva , | S kass=cat | V ei=not vaja=need | O arsti=doctor !
  questions:
    - Kus Sara kassi näeb? | Aias. | Voodi all. | Jõe lähedal.
    - Kes kassi toidavad? | Tom ja Mia. | Sara ja Omar. | Leo ja Niina.

family:
  title: Pere
  patterns:
    having-something:
      name: Mis kellelgi on
      shape:
        - E+l on S
        - E+l ei ole S
      notes: have-as-existence(on) experiencer-case(ADESSIVE) negation-case(PARTITIVE)
      forms:
        - ma, sa, ta → mul, sul, tal
        - me, te, nad → meil, teil, neil
        - meil on auto → meil ei ole autot
    whose-it-is:
      name: Kelle oma miski on
      shape:
        - S on minu C
        - tema S on C
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - ma, sa, ta → minu, sinu, tema
        - me, te, nad → meie, teie, nende
        - Tom → Tomi koer
  sentences:
    having-something.1:
      say: E Tomil=tom+ADESSIVE@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S koer=dog .
      not: Tomil > Tomi / Tomile / Tomis @experiencer-case(ADESSIVE)
    having-something.2:
      say: E mul=i+ADESSIVE@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S vanem_vend=older-brother .
      not: mul on > ma on / mu on @experiencer-case(ADESSIVE) / mul olen @have-as-existence(on)
    having-something.3:
      say: X [ kas=QUESTION ] | E teil=you:teie+ADESSIVE@experiencer-case(ADESSIVE) | V on=be>have | S lapsi=child+PLURAL+PARTITIVE@partitive-amount(lapsi) ?
      also: X E S V / V E S
    having-something.4:
      say: E neil=they+ADESSIVE@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S tütar=daughter .
    having-something.5:
      say: E meil=we+ADESSIVE | V ei=not ole=be>have@absence-with(ei_ole) | S autot=car+PARTITIVE@negation-case(PARTITIVE) .
      also: (E S) V
      not: ole autot > ole auto / ole autol @negation-case(PARTITIVE) / on autot @absence-with(ei_ole)
    whose-it-is.1:
      say: S see=this | V on=be | C minu=my@owner-case(GENITIVE) pere=family .
      not: minu pere > mina pere / mind pere @owner-case(GENITIVE) / pere minu @owner-before-thing
    whose-it-is.2:
      say: S Omar=omar | V on=be | C Sara=sara+GENITIVE@owner-before-thing abikaasa=husband .
      also: C V S
    whose-it-is.3:
      say: X [ kas=QUESTION ] | S see=this | V on=be | C sinu=your@owner-case(GENITIVE) vihmavari=umbrella ?
      also:
        - V S C
        - kas see vihmavari on sinu?
        - on see vihmavari sinu?
        - kas see vihmavari sinu on?
      not: sinu > sina / sind / sa @owner-case(GENITIVE)
    whose-it-is.4:
      say: S tema=her@owner-before-thing ema=mother | V on=be | C meditsiiniõde=nurse .
      not: tema ema > ema tema @owner-before-thing / teda ema / temasse ema @owner-case(GENITIVE)
    whose-it-is.5:
      say: E meie=our@word-never-changes(meie) vanematel=parent+PLURAL+ADESSIVE | V on=be>have | S talu=farm .
      not: meie vanematel > meid vanematel @owner-case(GENITIVE) / vanematel meie @owner-before-thing / meie vanemate @experiencer-case(ADESSIVE)
    story.1:
      say: S Mia=mia | V leiab=find | P härra_Silva=mr-silva+GENITIVE raamatust=book+from | O foto=photo .
    story.2:
      say: P fotol=photo+on | V on=be | S noor=young mees=man | Pb mootorrattal=motorcycle+on .
    story.3:
      say: X kas=QUESTION | S see=this | V on=be | C teie=your:teie poeg=son ?
    story.4:
      say: X ei=no , | C@topic-first see=that | V olen=be | S@focus-last mina=i !
    story.5:
      say: S mootorratas=motorcycle | V on=be | P minu=my garaažis=garage+in | L2 ja=and | E2 mul=i+ADESSIVE | V2 on=be>have | S2 võti=key .
      clauses: 2=main
    story.6:
      say: X kas=QUESTION | E teil=you:teie+ADESSIVE | V on=be>have | T täna=today | S aega=time ?
    story.7:
      say: T pärastlõunal=afternoon+in | V näevad=see | S naabrid=neighbor+PLURAL | O Miat=mia ja=and härra_Silvat=mr-silva | P mootorrattal=motorcycle+on !
  questions:
    - Kust Mia foto leiab? | Raamatust. | Kotist. | Garaažist.
    - Kes on mees fotol? | Härra Silva. | Härra Silva poeg. | Sara abikaasa.

at-home:
  title: Kodus
  patterns:
    describing-things:
      name: Milline miski on
      shape: S on C
      notes: complement-case(NOMINATIVE) adjective-agrees
      forms: rätik on puhas → rätikud on puhtad
    what-is-there:
      name: Mis kuskil on
      shape:
        - P on S
        - P ei ole S
      notes: place-first existence-with(on) negation-case(PARTITIVE)
      forms: toas on hiir → toas ei ole hiirt
  sentences:
    describing-things.1:
      say: S köök=kitchen | V on=be | C väike=small@complement-case(NOMINATIVE) .
      not: väike > väikesed @adjective-agrees / väikest / väikese @complement-case(NOMINATIVE)
    describing-things.2:
      say: S vesi=water | V on=be | C külm=cold@complement-case(NOMINATIVE) .
      not: on külm > on külma @complement-case(NOMINATIVE) / on külmad @adjective-agrees / ole külm @verb-agrees
    describing-things.3:
      say: S teie=your:teie@polite-you(teie) maja=house | V on=be | C ilus=beautiful@complement-case(NOMINATIVE) !
      also: C V S
    describing-things.4:
      say: X [ kas=QUESTION ] | S rätikud=towel+PLURAL | V on=be | C puhtad=clean+PLURAL@adjective-agrees ?
      also: V S C / X S C V
      not: puhtad > puhas @adjective-agrees / puhtaid / puhast @complement-case(NOMINATIVE)
    describing-things.5:
      say: S [ ma=i ] | V olen=be | C väga=very@word-before-word(väga,väsinud) väsinud=tired .
      also: C V
    what-is-there.1:
      say: P aias=garden+in | V on=exist@existence-with(on) | S@existing-thing-after-verb puu=tree .
      not: aias > aia / aeda / aiale @location-case(INESSIVE)
    what-is-there.2:
      say: P riiulil=shelf+on | V on=exist@existence-with(on) | S@existing-thing-after-verb tassid=cup+PLURAL .
      not: riiulil on > riiul on / riiulile on @location-case(ADESSIVE) / riiulil olema @existence-with(on)
    what-is-there.3:
      say: X [ kas=QUESTION ] | P vannitoas=bathroom+in | V@verb-before-new-subject on=exist@existence-with(on) | S@existing-thing-after-verb dušš=shower ?
      also: X P S V / V P S
    what-is-there.4:
      say: P külmkapis=fridge+in | V ei=not ole=exist@absence-with(ei_ole) | S piima=milk+PARTITIVE@negation-case(PARTITIVE) .
      also: (P S) V / S V P
      not: ei ole piima > ei ole piim @negation-case(PARTITIVE) / ei on piima / on ei piima @absence-with(ei_ole)
    what-is-there.5:
      say: P minu=my toas=room+in | V on=exist@existence-with(on) | S@existing-thing-after-verb hiir=mouse !
      also: S V P
    story.1:
      say: S Mia=mia+GENITIVE korter=apartment | V on=be | C kena=nice , | L2 aga=but | P2 seal=there | V2 ei=not ole=exist | S2 toole=chair+PLURAL+PARTITIVE .
      clauses: 2=main
    story.2:
      say: T täna=today | V on=be | S tema=her sünnipäev=birthday | L2 ja=and | S2 ta=she | V2 on=be | C2 üksi=alone .
      clauses: 2=main
    story.3:
      say: T õhtul=evening+in | V kuuleb=hear | S ta=she | O müra=noise .
    story.4:
      say: P ukse=door taga=behind>at | V on=exist | S@existing-thing-after-verb inimesed=people !
    story.5:
      say: S need=this+PLURAL>they | V on=be | C tema=her naabrid=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V toob=bring | O koogi=cake | L2 ja=and | S2 igaüks=everyone:igaüks | V2 toob=bring | O2 tooli=chair .
      clauses: 2=main
    story.7:
      say: T nüüd=now | V on=be | S korter=apartment | C rahvast=people:rahvas täis=full | L2 ja=and | S2 Mia=mia | V2 on=be | C2 õnnelik=happy .
      clauses: 2=main
  questions:
    - Kes on ukse taga? | Mia naabrid. | Mia vanemad. | Mia vanem vend.
    - Mille igaüks kaasa toob? | Tooli. | Tassi. | Raamatu.

food:
  title: Toit
  patterns:
    liking-things:
      name: Mis kellelegi meeldib
      shape: E+le meeldib S
      notes: liked-thing-is-subject(meeldima) experiencer-case(ALLATIVE)
      forms:
        - ma, sa, ta → mulle, sulle, talle
        - mulle meeldib õun → mulle meeldivad õunad
    wanting-and-ordering:
      name: Soovimine ja tellimine
      shape:
        - ma tahan O
        - ma sooviksin O , palun
      notes: want-with(tahtma) verb-takes-case(tahtma,PARTITIVE) request-with(sooviksin)
      forms:
        - võileib → võileiba
        - salat → salatit
        - soovin → sooviksin
  sentences:
    liking-things.1:
      say: E mulle=i+ALLATIVE@experiencer-case(ALLATIVE) | V meeldib=like@liked-thing-is-subject(meeldima) | S šokolaad=chocolate .
      also: S (V E) / E S V
      not: mulle meeldib > ma meeldin / mulle meeldin @liked-thing-is-subject(meeldima) / mind meeldib @experiencer-case(ALLATIVE)
    liking-things.2:
      say: X [ kas=QUESTION ] | E sulle=you+ALLATIVE@experiencer-case(ALLATIVE) | V meeldib=like | S juust=cheese ?
      also: X (E S V / S (V E)) / V E S
      not: sulle meeldib juust > sa meeldid juust / sulle meeldib juustu @liked-thing-is-subject(meeldima) / sa meeldib juust @experiencer-case(ALLATIVE)
    liking-things.3:
      say: E minu=my tütrele=daughter+ALLATIVE@experiencer-case(ALLATIVE) | V ei=not meeldi=like | S köögiviljad=vegetable+PLURAL .
      also: S (V E) / E S V
    liking-things.4:
      say: E meile=we+ALLATIVE | V meeldib=like@liked-thing-is-subject(meeldima) | S see=this restoran=restaurant .
      also: S (V E) / E S V
      not: meile meeldib > me meeldime / meile meeldime @liked-thing-is-subject(meeldima) / meid meeldib @experiencer-case(ALLATIVE)
    liking-things.5:
      say: S lapsed=child+PLURAL | V armastavad=love@like-with(armastama) | O jäätist=ice-cream+PARTITIVE@verb-takes-case(armastama,PARTITIVE) .
      also: O (V S)
    wanting-and-ordering.1:
      say: S [ ma=i ] | V tahan=want@want-with(tahtma) | O võileiba=sandwich+PARTITIVE@verb-takes-case(tahtma,PARTITIVE) .
      also: O (S V)
      not: tahan võileiba > tahan võileib / tahan võileivale @verb-takes-case(tahtma,PARTITIVE) / tahab võileiba @verb-agrees
    wanting-and-ordering.2:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V soovite=want:soovima@want-with(soovima) | O suhkrut=sugar+PARTITIVE ?
      also: X S O V / V S O
      not: soovite suhkrut > soovite suhkur / soovite suhkru @verb-takes-case(soovima,PARTITIVE) / soovib suhkrut @verb-agrees
    wanting-and-ordering.3:
      say: S ta=she | V ei=not taha=want@want-with(tahtma) | O riisi=rice+PARTITIVE .
      also: (S O) V
      not: taha riisi > tahab riisi / tahtma riisi @plain-verb-with(ei) / taha riis @negation-case(PARTITIVE)
    wanting-and-ordering.4:
      say: S [ ma=i ] | V sooviksin=want:soovima+CONDITIONAL@request-with(sooviksin) | O salatit=salad+PARTITIVE , | X [ palun=please ] .
      also: S V X O / X , S V O
    wanting-and-ordering.5:
      say: S [ me=we ] | V sooviksime=want:soovima+CONDITIONAL@request-with(sooviksime) | O mahla=juice+PARTITIVE , | X [ palun=please ] .
      also: S V X O / X , S V O
    story.1:
      say: S Sara=sara | V on=be | C näljane=hungry | L2 ja=and | V2 tahab=want | O2 suppi=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V teeb_süüa=cook , | L2 aga=but | S2 tema=his supp=soup | V2 on=be | C2 väga=very soolane=salty .
      clauses: 2=main
    story.3:
      say: X kas=QUESTION | E sulle=you+to | V meeldib=like | S minu=my supp=soup ?
    story.4:
      say: E mulle=i+to | V meeldib=like | S kauss=bowl .
    story.5:
      say: S Omar=omar | V maitseb=taste-verb | O suppi=soup | L2 ja=and | V2 helistab=call | P2 restorani=restaurant+to .
      clauses: 2=main
    story.6:
      say: S me=we | V sooviksime=want:soovima+CONDITIONAL | O pitsat=pizza , | X palun=please .
    story.7:
      say: S kelner=waiter | T juba=already | V teab=know | O nende=their aadressi=address .
  questions:
    - Mis Sarale meeldib? | Kauss. | Supp. | Leib.
    - Mida Omar tellib? | Pitsat. | Salatit. | Riisi.

shopping:
  title: Poes
  patterns:
    what-kind:
      name: Missugune asi
      shape:
        - S V valget O
        - S on hea C
      notes: adjective-before-noun adjective-agrees
      forms:
        - valge särk → valget särki
        - uued kingad → uusi kingi
    counting-and-amounts:
      name: Arvud ja kogused
      shape: S V kolm O
      notes: number-takes-form(kolm,PARTITIVE) word-before-noun(kolm)
      forms:
        - üks tomat → kolm tomatit
        - vesi → kaks pudelit vett
        - poed → palju poode
  sentences:
    what-kind.1:
      say: S [ ma=i ] | V tahan=want | O valget=white+PARTITIVE@adjective-agrees särki=shirt+PARTITIVE .
      also: O S V
      not: valget särki > valge särki / valged särki @adjective-agrees / särki valget @adjective-before-noun
    what-kind.2:
      say: S Niina=nina | V vajab=need | O uusi=new+PLURAL+PARTITIVE@adjective-agrees kingi=shoe+PLURAL+PARTITIVE .
      also: O V S
      not: uusi > uus / uued / uut @adjective-agrees
    what-kind.3:
      say: X [ kas=QUESTION ] | E teil=you:teie+ADESSIVE | V on=be>have | S suurt=big+PARTITIVE@adjective-agrees kasti=box+PARTITIVE ?
      also: X E S V / V E S
    what-kind.4:
      say: E talle=she+to | V meeldib=like | S [ see=that ] punane=red@adjective-before-noun kleit=dress .
      also: S (V E) / E S V
      not: punane kleit > kleit punane @adjective-before-noun / punast kleit / punased kleit @adjective-agrees
    what-kind.5:
      say: S see=that | V on=be | C hea=good@adjective-before-noun hind=price .
      also: see hind on hea.
    counting-and-amounts.1:
      say: S Tom=tom | V ostab=buy | O kolm=three tomatit=tomato+PARTITIVE@number-takes-form(kolm,PARTITIVE) .
      also: O V S
      not: tomatit > tomat @number-takes-form(kolm,PARTITIVE) / tomatid / tomatite @singular-after-number
    counting-and-amounts.2:
      say: E meil=we+ADESSIVE | V on=be | Vb vaja=need:vaja_olema | O kuut=six+PARTITIVE muna=egg+PARTITIVE@singular-after-number .
      also: E V O Vb / O V E Vb
      not: kuut muna > kuut munad / kuut munade @singular-after-number / muna kuut @word-before-noun(kuut)
    counting-and-amounts.3:
      say: S [ ma=i ] | V sooviksin=want:soovima+CONDITIONAL | O kaht=two+PARTITIVE pudelit=bottle+PARTITIVE@singular-after-number vett=water+PARTITIVE@number-takes-form(pudel,PARTITIVE) .
      also: O (S V)
      not: pudelit vett > pudelid vett @singular-after-number / pudelit vesi / pudelit vee @number-takes-form(pudel,PARTITIVE)
    counting-and-amounts.4:
      say: P sellel=this tänaval=street+on | V on=exist | S@existing-thing-after-verb palju=many poode=store+PLURAL+PARTITIVE@number-takes-form(palju,PARTITIVE) .
      also:
        - S V P
        - sellel tänaval on poode palju.
        - poode on sellel tänaval palju.
    counting-and-amounts.5:
      say: E mul=i+ADESSIVE | V on=be>have | S natuke=a-little raha=money+PARTITIVE@number-takes-form(natuke,PARTITIVE) .
      also:
        - (S E) V
        - raha on mul natuke.
        - mul on raha natuke.
    story.1:
      say: S Leo=leo | V tahab=want | O uut=new mantlit=coat .
    story.2:
      say: S ta=he | V on=be | M koos=with Miaga=mia+with | P kallis=expensive poes=store+in .
    story.3:
      say: S Leo=leo | V proovib=try-on | Vb selga=try-on+PART | O viit=five musta=black ja=and nelja=four sinist=blue mantlit=coat .
    story.4:
      say: S need=this+PLURAL mantlid=coat+PLURAL | E talle=he+to | V ei=not meeldi=like .
    story.5:
      say: T siis=then | V näeb=see | S ta=he | P toolil=chair+on | O pruuni=brown mantlit=coat .
    story.6:
      say: S ma=i | V tahan=want | O seda=this ilusat=beautiful mantlit=coat !
    story.7:
      say: X Leo=leo , | S see=that | V on=be | C sinu=your vana=old mantel=coat .
  questions:
    - Mitut musta mantlit Leo selga proovib? | Viit. | Nelja. | Kaht.
    - Milline mantel Leole meeldib? | Tema vana mantel. | Sinine mantel. | Mia mantel.

getting-to-know-you:
  title: Saame tuttavaks
  patterns:
    asking-what-who:
      name: Küsimused mis ja kes
      shape:
        - mida S V ?
        - kes on S ?
      notes: question-word-first animate-or-thing(kes,mis)
      forms:
        - mis → mida
        - kes → keda, kellel
    asking-where-when:
      name: Küsimused kus ja millal
      shape:
        - kus S V ?
        - millal S V ?
        - kus on S ?
      notes: question-word-first
  sentences:
    asking-what-who.1:
      say: O mida=what+PARTITIVE@object-case(PARTITIVE) | S [ sa=you ] | V õpid=study ?
      not: mida sa > sa mida @question-word-first / kas mida sa @word-not-needed(kas) / mille sa @object-case(PARTITIVE)
    asking-what-who.2:
      say: C mis=what@question-word-first | V on=be | S teie=your:teie nimi=name ?
      also: C S V
      not: mis on > on mis @question-word-first / mida on @complement-case(NOMINATIVE) / kas mis on @word-not-needed(kas)
    asking-what-who.3:
      say: C kes=who@animate-or-thing(kes,mis) | V on=be | S see=that pikk=tall naine=woman ?
      also: C S V
    asking-what-who.4:
      say: O mida=what+PARTITIVE@object-case(PARTITIVE) | S see=this sõna=word | V tähendab=mean ?
      also: O V S
    asking-what-who.5:
      say: E kellel=who+ADESSIVE@experiencer-case(ADESSIVE) | V on=be>have | S küsimus=question ?
      also: E S V
      not: kellel > kes / keda @experiencer-case(ADESSIVE) / millel @animate-or-thing(kes,mis)
    asking-where-when.1:
      say: P kus=where@question-word-first | S [ sa=you ] | V elad=live ?
      not: kus > kuhu @word-for-this-sense(kus,kuhu) / kust @word-for-this-sense(kus,kust) / kas kus @word-not-needed(kas)
    asking-where-when.2:
      say: T millal=when@question-word-first | S pidu=party | V algab=start:algama ?
      also: T V S
      not: millal pidu > millel pidu @word-for-this-sense(millal,millel) / kas millal pidu @word-not-needed(kas) / millal peo @subject-case(NOMINATIVE)
    asking-where-when.3:
      say: P kus=where@question-word-first | V on=be | S tualett=restroom ?
      also: P S V
      not: kus on > kuhu on @word-for-this-sense(kus,kuhu) / on kus @question-word-first / kas kus on @word-not-needed(kas)
    asking-where-when.4:
      say: T millal=when@question-word-first | O raamatukogu=library | V suletakse=close+IMPERSONAL@passive-with(suletakse) ?
      also: T V O
    asking-where-when.5:
      say: P kus=where@question-word-first | V on=be | S meie=our külalised=guest+PLURAL ?
      also: P S V
    story.1:
      say: S Leo=leo | V vestleb=talk | P rongis=train+in | M ühe=one naisega=woman+with .
    story.2:
      say: P kus=where | S te=you:teie+POLITE | V töötate=work ?
    story.3:
      say: S ma=i | V töötan=work | P kontoris=office+in | Pb vana=old silla=bridge lähedal=near .
    story.4:
      say: S minu=my noorem_õde=younger-sister | V töötab=work | X@adverb-after-verb ka=also | P seal=there | L2 ja=and | S2 tema=her ülemus=boss | V2 on=be | C2 väga=very range=strict !
      clauses: 2=main
    story.5:
      say: C mis=what | S teie=your:teie noorema_õe=younger-sister+GENITIVE nimi=name | V on=be ?
    story.6:
      say: S tema=her nimi=name | V on=be | C Mia=mia .
    story.7:
      say: S mina=i | V olengi=be+EMPHASIS | C tema=her väga=very range=strict ülemus=boss .
  questions:
    - Kus kontor on? | Silla lähedal. | Raamatukogu lähedal. | Hotelli lähedal.
    - Kes on see naine rongis? | Mia ülemus. | Mia arst. | Mia naaber.

in-town:
  title: Linnas
  patterns:
    going-and-coming:
      name: Kuhu minnakse ja kust tullakse
      shape:
        - S V P+sse
        - S V P+le
        - S V P+st
      notes: destination-marker(-sse) destination-marker(-le) source-marker(-st)
      forms:
        - kontor → kontorisse, kontorist
        - turg → turule, turult
        - jaam → jaama, jaamast
        - rand → randa, rannast
    giving-instructions:
      name: Juhiste andmine
      shape:
        - V O
        - V+ge O
        - ära V O
      notes: command-form negative-command-with(ära)
      forms:
        - sa vaatad → vaata! vaadake!
        - sa tuled → tule! tulge!
        - unusta → ära unusta! ärge unustage!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V läheb=go@stem-changes(minema) | P turule=market+ALLATIVE@destination-case(ALLATIVE) .
      also: P V S
      not: turule > turg / turul / turu @destination-case(ALLATIVE)
    going-and-coming.2:
      say: S see=this rong=train | V tuleb=come | P Pariisist=paris+ELATIVE@source-case(ELATIVE) .
      also: P V S
      not: Pariisist > Pariis / Pariisil / Pariisilt @source-case(ELATIVE)
    going-and-coming.3:
      say: X [ kas=QUESTION ] | S see=this buss=bus | V läheb=go | P lennujaama=airport+ILLATIVE@destination-case(ILLATIVE) ?
      also: X S P V / V S P
    going-and-coming.4:
      say: S [ me=we ] | V läheme=go | T laupäeviti=saturday+every | P randa=beach+ILLATIVE@destination-case(ILLATIVE) .
      also: S V P T / T (V S) P / P V S T
      not: randa > rand / rannas / ranna @destination-case(ILLATIVE)
    going-and-coming.5:
      say: S [ ma=i ] | V kõnnin=walk | P jaamast=station+ELATIVE@source-case(ELATIVE) | Pb kontorisse=office+ILLATIVE@destination-case(ILLATIVE) .
      also:
        - P V S Pb / P Pb (S V)
        - S V Pb P / Pb V S P / P S V Pb
    giving-instructions.1:
      say: X [ palun=please ] | V avage=open+IMPERATIVE+POLITE@command-form | O uks=door+NOMINATIVE@object-case(NOMINATIVE) .
      also: V X O / V O , X
      not: avage uks > avama uks / avate uks @command-form / avage ukse @form-needed(NOMINATIVE)
    giving-instructions.2:
      say: V pöörake=turn+IMPERATIVE+POLITE@command-form | P nurga=corner pealt=from:pealt>at | Pb paremale=right-direction .
      also: P V Pb / V Pb P
      not: pöörake > pöörama / pöörab @command-form / pööra @form-matches-listener
    giving-instructions.3:
      say: V vaata=look+IMPERATIVE@command-form | O kaarti=map+PARTITIVE@verb-takes-case(vaatama,PARTITIVE) .
      not: vaata kaarti > vaatama kaarti / vaadata kaarti @command-form / vaata kaart @verb-takes-case(vaatama,PARTITIVE)
    giving-instructions.4:
      say: V ära=not:ära+IMPERATIVE@negative-command-with(ära) unusta=forget | O [ oma=own>your ] piletit=ticket+PARTITIVE !
      also:
        - ära oma piletit unusta!
        - oma piletit ära unusta!
      not: ära unusta > ei unusta / mitte unusta @negative-command-with(ära) / ära unustad @command-form
    giving-instructions.5:
      say: X [ palun=please ] | V oodake=wait+IMPERATIVE+PLURAL@command-form | P siin=here .
      also: V X P / V P , X
    story.1:
      say: S Mia=mia | V läheb=go | M Tomi=tom+GENITIVE koeraga=dog+with | P parki=park+to .
    story.2:
      say: S ta=she | V unustab=forget | O kodutee=home+way-route | L2 ja=and | V2 helistab=call | R2 Tomile=tom+to .
      clauses: 2=main
    story.3:
      say: V ära=not:ära+IMPERATIVE muretse=worry , | V2 mine=go+IMPERATIVE>follow | P2 koera=dog järel=behind:järel .
      clauses: 2=main
    story.4:
      say: S koer=dog | V jookseb=run | P pargist=park+from | Pb turule=market+to .
    story.5:
      say: S koer=dog | V istub=sit | P seal=there | L2 ja=and | V2 vaatab=look | O2 suurt=big konti=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V ootab=wait | T kümme=ten minutit=minute | L2 ja=and | V2 ostab=buy | T2 siis=then | O2 kondi=bone | V2b ära=buy+PART .
      clauses: 2=main
    story.7:
      say: T nüüd=now | V mäletab=remember | S koer=dog | O koduteed=home+way-route !
  questions:
    - Kuhu koer jookseb? | Turule. | Jaama. | Randa.
    - Mille Mia ostab? | Kondi. | Kaardi. | Pileti.

free-time:
  title: Vaba aeg
  patterns:
    being-able:
      name: Mida keegi oskab või saab teha
      shape:
        - S oskab O Vb+da
        - S saab T Vb+da
      notes: skill-or-possibility(oskama,saama) verb-form-after(oskama,INFINITIVE)
      forms:
        - ujuma → oskan ujuda
        - laulma → oskan laulda
        - tulema → saan tulla
    how-often:
      name: Kui sageli midagi tehakse
      shape:
        - S V T O
        - T V S O
      notes: frequency-after-verb present-for-habit
      forms:
        - päev → iga päev
        - nädal → kord nädalas
  sentences:
    being-able.1:
      say: S [ ma=i ] | V oskan=can:oskama@skill-or-possibility(oskama,saama) | Vb ujuda=swim+INFINITIVE@verb-form-after(oskama,INFINITIVE) .
      also: Vb (S V)
      not: ujuda > ujuma @form-of-word(ujuma,ujuda) / ujun / uju @verb-form-after(oskama,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V oskab=can:oskama@ability-with(oskama) | O kitarri=guitar | Vb mängida=play-music+INFINITIVE .
      also: S V Vb O / O V S Vb
      not: mängida > mängima @form-of-word(mängima,mängida) / mängib @one-verb-changes / mängi @verb-form-after(oskama,INFINITIVE)
    being-able.3:
      say: X [ kas=QUESTION ] | S [ sa=you ] | V oskad=can:oskama@ability-with(oskama) | Vb tantsida=dance+INFINITIVE ?
      also: X S Vb V / V S Vb
    being-able.4:
      say: S [ minu=my ] isa=father | V ei=not oska=can:oskama@ability-with(oskama) | Vb laulda=sing+INFINITIVE .
      also: (S Vb) V
      not: oska laulda > oskab laulda @plain-verb-with(ei) / oska laulma @form-of-word(laulma,laulda) / oska laulab @verb-form-after(oskama,INFINITIVE)
    being-able.5:
      say: S [ me=we ] | V saame=can@skill-or-possibility(oskama,saama) | T homme=tomorrow | Vb tulla=come+INFINITIVE .
      also:
        - S V Vb T / T (V S) Vb
        - Vb V S T
    how-often.1:
      say: S Leo=leo | V reisib=travel@present-for-habit | T sageli=often@frequency-after-verb .
      also: T V S
      not: reisib sageli > reisib sage @form-of-word(sage,sageli) / reisima sageli / reisin sageli @verb-agrees
    how-often.2:
      say: S [ ma=i ] | V loen=read@present-for-habit | T iga=every päev=day@fixed-expression(iga_päev) .
      also: T (V S)
      not: iga päev > päev iga @word-before-noun(iga) / iga päevad / iga päeval @fixed-expression(iga_päev)
    how-often.3:
      say: S [ me=we ] | V vaatame=watch | T mõnikord=sometimes@frequency-after-verb | O vanu=old filme=movie+PLURAL .
      also:
        - T (V S) O / S V O T / O V S T
        - S T V O
    how-often.4:
      say: S ta=she | V kuulab=listen | P autos=car+in | T alati=always@frequency-after-verb | O muusikat=music .
      also:
        - S V (P T O) / P (V S) T O / T V S P O / O V S T P
        - (S T V / T (V S)) (P O) / P V S O T / O V S P T
    how-often.5:
      say: S nad=they | V mängivad=play | T kord=once:kord nädalas=week+INESSIVE@time-case(INESSIVE) | O tennist=tennis .
      also: S V O T / T (V S) O / O V S T
      not: nädalas > nädal / nädalal / nädalasse @time-case(INESSIVE)
    story.1:
      say: S Niina=nina | V käib=go:käima | T sageli=often | P jõe=river ääres=at:ääres , | L2 aga=but | S2 ta=she | V2 ei=not oska=can:oskama | V2b ujuda=swim .
      clauses: 2=main
    story.2:
      say: S härra_Silva=mr-silva | V ujub=swim | P seal=there | T igal=every hommikul=morning .
    story.3:
      say: X kas=QUESTION | S te=you:teie+POLITE | V saate=can | O mind=i | Vb õpetada=teach ?
    story.4:
      say: "X jah=yes , | L aga=but | S mina=i | V vajan=need | Xb@adverb-after-verb ka=also | O abi=help-noun : | S2 ma=i | V2 ei=not oska=can:oskama | O2 fotosid=photo+PLURAL | V2b saata=send ."
      clauses: 2=main
    story.5:
      say: S nad=they | V harjutavad=practice-verb | M koos=together | T igal=every laupäeval=saturday .
    story.6:
      say: T nüüd=now | V oskab=can:oskama | S Niina=nina | Vb ujuda=swim .
    story.7:
      say: L ja=and | S härra_Silva=mr-silva | V saadab=send | T iga=every päev=day | O kakskümmend=twenty fotot=photo oma=own>his kassist=cat+about !
  questions:
    - Kui sageli Niina ja härra Silva koos harjutavad? | Igal laupäeval. | Igal hommikul. | Igal pühapäeval.
    - Mis on härra Silva fotodel? | Tema kass. | Tema aed. | Jõgi.
