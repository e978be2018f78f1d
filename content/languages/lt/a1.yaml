first-sentences:
  title: Pirmieji sakiniai
  patterns:
    who-does-what:
      name: Kas ką veikia
      shape: S V O
      notes: subject-before-verb object-case(ACCUSATIVE) verb-agrees
      forms:
        - aš geriu → tu geri → jis, ji geria
        - arbata → arbatą
        - obuoliai → obuolius
    who-someone-is:
      name: Kas yra kas
      shape:
        - S yra C
        - S – C
      notes: be-for-identity(būti) complement-case(NOMINATIVE) verb-agrees
      forms:
        - aš → esu
        - tu → esi
        - mes → esame
        - jūs → esate
        - jis, ji, jie, jos → yra
  sentences:
    who-does-what.1:
      say: S Mija=mia | V geria=drink | O arbatą=tea+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S O V / O (S V)
      not: geria arbatą > geria arbata @object-case(ACCUSATIVE) / geriu arbatą / gerti arbatą @verb-agrees
    who-does-what.2:
      say: S [ aš=i ] | V kalbu=speak@verb-agrees | M@focus-last angliškai=english:angliškai .
      also: S M V / M (S V)
      not: kalbu > kalba / kalbi / kalbėti @verb-agrees
      notes: subject-in-verb
    who-does-what.3:
      say: E mums=we+DATIVE@experiencer-case(DATIVE) | V reikia=need | O@thing-after-experiencer taksi=taxi@word-never-changes(taksi) .
      also: E O V / O (E V) / V E O / V O ~E
      not: mums > mes / mus / mumis @experiencer-case(DATIVE)
    who-does-what.4:
      say: S Omaras=omar | V perka=buy | O duoną=bread+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S O V / O (S V)
      not: perka duoną > perka duona @object-case(ACCUSATIVE) / perku duoną / pirkti duoną @verb-agrees
    who-does-what.5:
      say: S vaikai=child+PLURAL | V valgo=eat | O obuolius=apple+PLURAL+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S O V / O (S V)
      not: valgo obuolius > valgo obuoliai @object-case(ACCUSATIVE) / valgome obuolius / valgyti obuolius @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V [ yra=be@be-for-identity(yra) ] | C gydytoja=doctor:gydytoja .
      also: S C V / C V S
      not: yra gydytoja > yra gydytoją @complement-case(NOMINATIVE) / esu gydytoja / būti gydytoja @verb-agrees
    who-someone-is.2:
      say: S aš=i | V esu=be@verb-agrees | C studentė=student:studentė@form-matches-speaker .
      also: S C V / C V S / (V C) / S C ~S ~V
      not: esu studentė > yra studentė @verb-agrees / esu studentas @form-matches-speaker / esu studentę @complement-case(NOMINATIVE)
    who-someone-is.3:
      say: S jis=he | V [ yra=be@be-for-identity(yra) ] | C mokytojas=teacher .
      also: S C V / C V S
      not: yra mokytojas > yra mokytoją @complement-case(NOMINATIVE) / esi mokytojas / esu mokytojas @verb-agrees
    who-someone-is.4:
      say: S mes=we | V esame=be@verb-agrees | C kaimynai=neighbor+PLURAL@plural-form .
      also: S C V / C V S / (V C) / S C ~S ~V
      not: esame kaimynai > yra kaimynai @verb-agrees / esame kaimynas @plural-form / esame kaimynus @complement-case(NOMINATIVE)
    who-someone-is.5:
      say: S tu=you | V esi=be@verb-agrees | C dailininkė=artist:dailininkė@form-matches-listener !
      also: S C V / C (V S) / (V C) / S C ~S ~V
    story.1:
      say: S Tomas=tom ir=and Mija=mia | V yra=be | C kaimynai=neighbor .
    story.2:
      say: S Tomas=tom | V kepa=fry>cook | O žuvį=fish .
    story.3:
      say: S Mija=mia | V atidaro=open | O langą=window .
    story.4:
      say: S katė=cat | V pavagia=steal:pavogti | O žuvį=fish !
    story.5:
      say: S Tomas=tom ir=and Mija=mia | V juokiasi=laugh .
    story.6:
      say: S jie=they | V valgo=eat | O duoną=bread .
    story.7:
      say: T dabar=now | S jie=they | V yra=be | C draugai=friend .
  questions:
    - Kas atidaro langą? | Mija. | Tomas. | Katė.
    - Ką valgo Tomas ir Mija? | Duoną. | Žuvį. | Obuolius.

daily-life:
  title: Kasdienybė
  patterns:
    saying-when:
      name: Kaip pasakyti, kada
      shape:
        - S V T
        - S T V O
        - T S V O
      notes: time-before-verb focus-last time-first
      forms:
        - naktis → naktį
        - devinta valanda → devintą valandą
        - rytas → ryte, rytais
        - sekmadienis → sekmadienį, sekmadieniais
    saying-where:
      name: Kaip pasakyti, kur
      shape: S V P
      notes: location-case(LOCATIVE) preposition-takes-case(ant,GENITIVE) place-after-verb
      forms:
        - ligoninė → ligoninėje
        - namai → namuose, namie
        - stalas → ant stalo
        - lova → po lova
  sentences:
    saying-when.1:
      say: S Nina=nina | V bėgioja=run:bėgioti | T rytais=morning+PLURAL+INSTRUMENTAL@time-case(INSTRUMENTAL) .
      also: S T V / T (S V)
      not: rytais > rytas / rytai @time-case(INSTRUMENTAL) / į rytais @word-not-needed(į)
    saying-when.2:
      say: S [ aš=i ] | T šiandien=today | V dirbu=work .
      also: S V T / T (S V)
    saying-when.3:
      say: S bankas=bank | V atsidaro=open:atsidaryti | T devintą=nine:devintas+ACCUSATIVE@time-case(ACCUSATIVE) [ valandą=oclock+ACCUSATIVE ] .
      also: S T V / T (S V)
      not: devintą valandą > devinta valanda / devintoje valandoje / devynios valandos @time-case(ACCUSATIVE)
    saying-when.4:
      say: T sekmadieniais=sunday+PLURAL+INSTRUMENTAL@time-case(INSTRUMENTAL) | S [ mes=we ] | V žaidžiame=play | O futbolą=soccer .
      also:
        - S (V O T) / T S O V / O S (V T)
        - T O S V
      not: sekmadieniais > sekmadieniai / sekmadieniuose @time-case(INSTRUMENTAL) / ant sekmadieniais @word-not-needed(ant)
    saying-when.5:
      say: S jis=he | V rašo=write | T naktį=night+ACCUSATIVE@time-case(ACCUSATIVE) .
      also: S T V / T (S V) / V S T
      not: naktį > nakties / naktys @time-case(ACCUSATIVE) / prie naktį @word-not-needed(prie)
    saying-where.1:
      say: S Sara=sara | V dirba=work | P ligoninėje=hospital+in+LOCATIVE@location-case(LOCATIVE) .
      also: S P V / P (S V)
      not: ligoninėje > ligoninė / ligoninę / į ligoninę @location-case(LOCATIVE)
    saying-where.2:
      say: S [ aš=i ] | V gyvenu=live | P netoli=near upės=river+GENITIVE@preposition-takes-case(netoli,GENITIVE) .
      also: S P V / P (S V) / V S P
      not: upės > upė / upę / upėje @preposition-takes-case(netoli,GENITIVE)
    saying-where.3:
      say: S raktai=key+PLURAL | V [ yra=be ] | P ant=on stalo=table+GENITIVE@preposition-takes-case(ant,GENITIVE) .
      also: S P V / P V S
      not: ant stalo > ant stalas / ant stalą @preposition-takes-case(ant,GENITIVE) / stalo ant @word-before-noun(ant)
    saying-where.4:
      say: S katė=cat | V miega=sleep | P po=under lova=bed+INSTRUMENTAL@preposition-takes-case(po,INSTRUMENTAL) .
      also: S P V / P (S V)
      not: po lova > po lovą / po lovoje @preposition-takes-case(po,INSTRUMENTAL) / lova po @word-before-noun(po)
    saying-where.5:
      say: S mes=we | V esame=be | P namuose=home+in+LOCATIVE@location-case(LOCATIVE) .
      also: S P V / P (V S) / (V P) / S P ~S ~V
    story.1:
      say: S Omaras=omar | V dirba=work | P mokykloje=school+in .
    story.2:
      say: T šiandien=today | S jis=he | V pabunda=wake-up | Tb vėlai=late-adv .
    story.3:
      say: O@topic-first pusryčius=breakfast | S jis=he | V valgo=eat | P autobuse=bus+in .
    story.4:
      say: T aštuntą=eight:aštuntas valandą=oclock | S jis=he | V yra=be | P klasėje=classroom+in .
    story.5:
      say: L bet=but | S vaikų=child+GENITIVE@negation-case(GENITIVE) | P ten=there | V nėra=not+be .
    story.6:
      say: T devintą=nine:devintas valandą=oclock | V@verb-before-new-subject skambina=call | S Sara=sara .
    story.7:
      say: X Omarai=omar+VOCATIVE@address-form , | T šiandien=today | C@focus-last šventė=holiday !
      notes: no-verb-be
  questions:
    - Kur Omaras valgo pusryčius? | Autobuse. | Namuose. | Mokykloje.
    - Kada skambina Sara? | Devintą valandą. | Aštuntą valandą. | Naktį.

yes-and-no:
  title: Taip ir ne
  patterns:
    saying-no:
      name: Kaip paneigti
      shape: S ne+V O
      notes: negative-in-verb negation-case(GENITIVE)
      forms:
        - valgau mėsą → nevalgau mėsos
        - esame → nesame
        - yra → nėra
    yes-no-questions:
      name: Klausimas „taip ar ne?“
      shape: ar S V O ?
      notes: question-particle-first(ar) question-by-intonation
  sentences:
    saying-no.1:
      say: S [ aš=i ] | V nevalgau=not+eat@negative-in-verb | O mėsos=meat+GENITIVE@negation-case(GENITIVE) .
      also: S O V / O (S V) / V S O
      not: nevalgau mėsos > nevalgau mėsą / nevalgau mėsa @negation-case(GENITIVE) / nevalgo mėsos @verb-agrees
    saying-no.2:
      say: S Mija=mia | V negeria=not+drink@negative-in-verb | O kavos=coffee+GENITIVE@negation-case(GENITIVE) .
      also: S O V / O (S V) / V S O
      not: negeria kavos > ne geria kavos @negative-in-verb / negeria kava / negeria kavą @negation-case(GENITIVE)
    saying-no.3:
      say: X atsiprašau=sorry , | S [ aš=i ] | V nesuprantu=not+understand@negative-in-verb .
      also: S V , X / X , V S
    saying-no.4:
      say: S [ mes=we ] | V nesame=not+be@contraction(ne,esame) | C turistai=tourist+PLURAL .
      also: S C V / C S V / V S C
      not: nesame turistai > nėra turistai / nesu turistai @verb-agrees / nesame turistus @complement-case(NOMINATIVE)
    saying-no.5:
      say: S telefono=phone+GENITIVE@negation-case(GENITIVE) | P krepšyje=bag+in | V nėra=not+be@contraction(ne,yra) .
      also: (S P V)
      not: telefono krepšyje nėra > telefoną krepšyje nėra @negation-case(GENITIVE) / telefono krepšyje neyra @contraction(ne,yra) / telefono krepšys nėra @location-case(LOCATIVE)
    yes-no-questions.1:
      say: X [ ar=QUESTION@question-with(ar) ] | S [ jūs=you:jūs+POLITE@polite-you(jūs) ] | V kalbate=speak | M@focus-last angliškai=english:angliškai ?
      also: X (S M V / M S V / V S M)
      not: kalbate > kalbi / kalba / kalbėti @verb-agrees
    yes-no-questions.2:
      say: X [ ar=QUESTION@question-with(ar) ] | E [ tau=you+DATIVE@experiencer-case(DATIVE) ] | V reikia=need | O@thing-after-experiencer pagalbos=help-noun+GENITIVE@verb-takes-case(reikia,GENITIVE) ?
      also: X (E O V / O E V / V E O)
      not: tau reikia pagalbos > tu reikia pagalbos @experiencer-case(DATIVE) / tau reikia pagalba / tau reikia pagalbą @verb-takes-case(reikia,GENITIVE)
    yes-no-questions.3:
      say: X [ ar=QUESTION@question-with(ar) ] | S traukinys=train | P čia=here | V sustoja=stop ?
      also: X (S P V)
      not: ar traukinys čia sustoja > traukinys čia sustoja ar @question-particle-first(ar) / ar traukinį čia sustoja @subject-case(NOMINATIVE) / ar traukinys čia sustoti @verb-agrees
    yes-no-questions.4:
      say: X [ ar=QUESTION@question-with(ar) ] | S Leo=leo | V [ yra=be ] | P viešbutyje=hotel+in ?
      also: X (S V P)
    yes-no-questions.5:
      say: X [ ar=QUESTION@question-with(ar) ] | S jie=they | V žino=know | O adresą=address ?
      also: X (S O V / O S V / V S O)
      not: žino adresą > žino adresas @object-case(ACCUSATIVE) / žinoti adresą / žinote adresą @verb-agrees
    story.1:
      say: S katė=cat | V neėda=not+eat:ėsti , | L2 ir=and | S2 ponas_Silva=mr-silva | V2 skambina=call | R2 Sarai=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: X ar=QUESTION | E katei=cat+DATIVE | V reikia=need | O@thing-after-experiencer vaistų=medicine ?
    story.3:
      say: X atsiprašau=sorry , | V nežinau=not+know+i .
    story.4:
      say: T vakare=evening+in | S Sara=sara | P sode=garden+in | V pamato=see:pamatyti | O Tomą=tom ir=and katę=cat .
    story.5:
      say: X Tomai=tom+VOCATIVE , | Xb ar=QUESTION | S tu=you | V šeri=feed | O katę=cat ?
    story.6:
      say: X taip=yes , | L ir=and | S Mija=mia | O ją=she>cat | Xb taip_pat=also | V šeria=feed .
    story.7:
      say: X pone_Silva=mr-silva+VOCATIVE , | E katei=cat+DATIVE | V nereikia=not+need | O@thing-after-experiencer gydytojo=doctor !
  questions:
    - Kur Sara pamato katę? | Sode. | Po lova. | Netoli upės.
    - Kas šeria katę? | Tomas ir Mija. | Sara ir Omaras. | Leo ir Nina.

family:
  title: Šeima
  patterns:
    having-something:
      name: Kaip pasakyti, ką turite
      shape:
        - S turi O
        - S neturi O
      notes: have-with(turėti) object-case(ACCUSATIVE) negation-case(GENITIVE)
      forms:
        - aš turiu → tu turi → jis, ji turi
        - mes turime → jūs turite → jie turi
        - turiu automobilį → neturiu automobilio
    whose-it-is:
      name: Kieno tai
      shape:
        - tai mano C
        - S yra Saros C
      notes: owner-before-thing owner-case(GENITIVE) word-never-changes(mano)
      forms:
        - aš, tu → mano, tavo
        - jis, ji → jo, jos
        - mes, jūs, jie → mūsų, jūsų, jų
        - Sara, Tomas → Saros, Tomo
  sentences:
    having-something.1:
      say: S Tomas=tom | V turi=have@have-with(turėti) | O šunį=dog+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S O V / O (S V)
      not: turi šunį > turi šuo @object-case(ACCUSATIVE) / turiu šunį @verb-agrees / yra šunį @have-with(turėti)
    having-something.2:
      say: S [ aš=i ] | V turiu=have@have-with(turėti) | O vyresnį_brolį=older-brother+ACCUSATIVE .
      also: S O V / O (S V)
      not: turiu vyresnį_brolį > turiu vyresnis_brolis @object-case(ACCUSATIVE) / turi vyresnį_brolį / turėti vyresnį_brolį @verb-agrees
    having-something.3:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V turite=have@have-with(turėti) | O vaikų=child+PLURAL+GENITIVE@partitive-amount(vaikų) ?
      also: X (S O V / O S V / V S O)
      not: turite vaikų > turi vaikų / turime vaikų @verb-agrees / turite vaikai @form-needed(GENITIVE)
    having-something.4:
      say: S jie=they | V turi=have@have-with(turėti) | O dukrą=daughter+ACCUSATIVE .
      also: S O V / O (S V)
    having-something.5:
      say: S [ mes=we ] | V neturime=not+have | O automobilio=car+GENITIVE@negation-case(GENITIVE) .
      also: S O V / O (S V) / V S O
      not: automobilio > automobilį / automobilis / automobiliu @negation-case(GENITIVE)
    whose-it-is.1:
      say: S tai=this:tai | V [ yra=be ] | C mano=my@word-never-changes(mano) šeima=family .
      not: mano > aš / mane / manimi @form-of-word(aš,mano)
    whose-it-is.2:
      say: S Omaras=omar | V [ yra=be ] | C Saros=sara+GENITIVE@owner-before-thing vyras=husband .
      also: C V S / S C V
      not: Saros > Sara / Sarą / Saroje @owner-case(GENITIVE)
    whose-it-is.3:
      say: X [ ar=QUESTION ] | S tai=this:tai | C tavo=your@word-never-changes(tavo) skėtis=umbrella ?
      also: ar tavo tai skėtis?
      not: tavo skėtis > tu skėtis / tave skėtis @form-of-word(tu,tavo) / tavo skėtį @form-needed(NOMINATIVE)
      notes: no-verb-be
    whose-it-is.4:
      say: S jos=her@owner-before-thing mama=mother | V [ yra=be ] | C slaugytoja=nurse .
      also: C V S / S C V
    whose-it-is.5:
      say: S mūsų=our@owner-before-thing tėvai=parent | V turi=have | O ūkį=farm .
      also: S O V / O (S V)
      not: mūsų > mes / mus / mumis @owner-case(GENITIVE)
    story.1:
      say: S Mija=mia | P pono_Silvos=mr-silva+GENITIVE knygoje=book+in | V randa=find | O nuotrauką=photo .
    story.2:
      say: P nuotraukoje=photo+in | S jaunas=young vyras=man | V sėdi=sit>be | Pb ant=on motociklo=motorcycle .
    story.3:
      say: X ar=QUESTION | S tai=this:tai | C jūsų=your:jūsų sūnus=son ?
    story.4:
      say: X ne=no , | S tai=that:tai | C aš=i !
    story.5:
      say: S motociklas=motorcycle | V stovi=stand>be | P mano=my garaže=garage+in , | L2 ir=and | S2 aš=i | V2 turiu=have | O2 raktą=key .
      clauses: 2=main
    story.6:
      say: X ar=QUESTION | T šiandien=today | V turite=have+you | O laiko=time ?
    story.7:
      say: T popiet=afternoon:popiet | S kaimynai=neighbor | V mato=see | O Miją=mia ir=and poną_Silvą=mr-silva | P ant=on motociklo=motorcycle !
  questions:
    - Kur Mija randa nuotrauką? | Knygoje. | Krepšyje. | Garaže.
    - Kas tas vyras nuotraukoje? | Ponas Silva. | Pono Silvos sūnus. | Saros vyras.

at-home:
  title: Namuose
  patterns:
    describing-things:
      name: Koks kas yra
      shape:
        - S yra C
        - S C
      notes: adjective-agrees complement-after-subject
      forms:
        - mažas, maža → maži, mažos
        - gražus, graži → gražūs, gražios
    what-is-there:
      name: Kas kur yra
      shape:
        - P yra S
        - P nėra S
      notes: place-first new-subject-last existence-with(yra) negation-case(GENITIVE)
      forms: yra medis → nėra medžio
  sentences:
    describing-things.1:
      say: S virtuvė=kitchen | V [ yra=be ] | C maža=small+FEMININE@adjective-agrees .
      also: S C V
      not: maža > mažas / maži / mažos @adjective-agrees
    describing-things.2:
      say: S vanduo=water@noun-gender(vanduo,MASCULINE) | V [ yra=be ] | C šaltas=cold+MASCULINE@adjective-agrees .
      also: S C V
      not: šaltas > šalta @noun-gender(vanduo,MASCULINE) / šalti / šaltą @adjective-agrees
    describing-things.3:
      say: S jūsų=your:jūsų namas=house | C gražus=beautiful+MASCULINE@adjective-agrees !
      also:
        - C S
        - jūsų gražus namas!
      not: gražus > graži / gražūs / gražiai @adjective-agrees
      notes: no-verb-be
    describing-things.4:
      say: X [ ar=QUESTION ] | S rankšluosčiai=towel+PLURAL | C švarūs=clean+PLURAL@adjective-agrees ?
      also: X C S
      not: švarūs > švarus / švarios / švari @adjective-agrees
      notes: no-verb-be
    describing-things.5:
      say: S aš=i | V esu=be | C labai=very pavargusi=tired+FEMININE@form-matches-speaker .
      also:
        - S C / (V C) / S C V ~S ~V
        - aš labai esu pavargusi.
        - labai esu pavargusi.
      not: pavargusi > pavargęs @form-matches-speaker / pavargusios / pavargusią @adjective-agrees
    what-is-there.1:
      say: P sode=garden+in | V yra=exist@existence-with(yra) | S@new-subject-last medis=tree .
      also: (P V S) / P – S ~V
      not: sode yra medis > sodą yra medis @location-case(LOCATIVE) / sode yra medį @subject-case(NOMINATIVE) / sode būti medis @existence-with(yra)
    what-is-there.2:
      say: P ant=on lentynos=shelf | V yra=exist@existence-with(yra) | S@new-subject-last puodelių=cup+PLURAL+GENITIVE@partitive-amount(puodelių) .
      also: (P V S)
    what-is-there.3:
      say: X [ ar=QUESTION ] | P vonios_kambaryje=bathroom+in | V yra=exist@existence-with(yra) | S@new-subject-last dušas=shower ?
      also: X (P V S)
      not: yra dušas > yra dušą @subject-case(NOMINATIVE) / esi dušas / būti dušas @existence-with(yra)
    what-is-there.4:
      say: P šaldytuve=fridge+in | V nėra=not+exist@absence-with(nėra) | S@new-subject-last pieno=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V S)
      not: nėra pieno > nėra pienas / nėra pieną @negation-case(GENITIVE) / neyra pieno @contraction(ne,yra)
    what-is-there.5:
      say: P mano=my kambaryje=room+in | V [ yra=exist@existence-with(yra) ] | S@new-subject-last pelė=mouse !
      also: S (V P) / P S V
      not: kambaryje > kambarį / kambario / kambariui @location-case(LOCATIVE)
    story.1:
      say: S Mijos=mia butas=apartment | C gražus=nice , | L2 bet=but | P2 jame=it:jis+in | V2 nėra=not+exist | S2@new-subject-last kėdžių=chair .
      clauses: 2=main
    story.2:
      say: T šiandien=today | S@new-subject-last jos=her gimtadienis=birthday , | L2 o=and:o | S2 ji=she | C2 viena=alone .
      clauses: 2=main
    story.3:
      say: T vakare=evening+in | S ji=she | V išgirsta=hear:išgirsti | O triukšmą=noise .
    story.4:
      say: P prie=at durų=door | V yra=exist | S@new-subject-last žmonių=people !
    story.5:
      say: S tai=it>they | C jos=her kaimynai=neighbor .
    story.6:
      say: S Tomas=tom | V atneša=bring | O tortą=cake , | L2 ir=and | S2 kiekvienas=everyone:kiekvienas | V2 atsineša=bring:atsinešti | O2 kėdę=chair .
      clauses: 2=main
    story.7:
      say: T dabar=now | S butas=apartment | C pilnas=full , | L2 o=and:o | S2 Mija=mia | C2 laiminga=happy .
      clauses: 2=main
  questions:
    - Kas stovi prie durų? | Mijos kaimynai. | Mijos tėvai. | Vyresnis Mijos brolis.
    - Ką kiekvienas atsineša? | Kėdę. | Puodelį. | Knygą.

food:
  title: Maistas
  patterns:
    liking-things:
      name: Kas jums patinka
      shape:
        - E patinka S
        - S mėgsta O
      notes: liked-thing-is-subject(patikti) experiencer-case(DATIVE) like-with(mėgti)
      forms:
        - aš, tu → man, tau
        - jis, ji → jam, jai
        - mes, jūs → mums, jums
    wanting-and-ordering:
      name: Norai ir užsakymai
      shape:
        - S nori O
        - norėčiau O
      notes: want-with(norėti) verb-takes-case(norėti,GENITIVE) request-with(norėčiau)
      forms:
        - sumuštinis → sumuštinio
        - ryžiai → ryžių
        - noriu, norime → norėčiau, norėtume
  sentences:
    liking-things.1:
      say: E man=i+DATIVE@experiencer-case(DATIVE) | V patinka=like@liked-thing-is-subject(patikti) | S šokoladas=chocolate .
      also: E S V / S (E V) / V E S
      not: man patinka šokoladas > aš patinka šokoladas @experiencer-case(DATIVE) / man patinka šokoladą / man patinku šokoladas @liked-thing-is-subject(patikti)
    liking-things.2:
      say: X [ ar=QUESTION ] | E [ tau=you+DATIVE@experiencer-case(DATIVE) ] | V patinka=like@liked-thing-is-subject(patikti) | S sūris=cheese ?
      also: X (E S V / S E V / V E S)
      not: tau patinka sūris > tu patinka sūris @experiencer-case(DATIVE) / tau patinka sūrį / tau patinki sūris @liked-thing-is-subject(patikti)
    liking-things.3:
      say: E mano=my dukrai=daughter+DATIVE@experiencer-case(DATIVE) | V nepatinka=not+like | S daržovės=vegetable+PLURAL .
      also: E S V / S (E V) / V E S
      not: dukrai nepatinka daržovės > dukra nepatinka daržovės @experiencer-case(DATIVE) / dukrai nepatinka daržovių / dukrai nepatinka daržoves @liked-thing-is-subject(patikti)
    liking-things.4:
      say: E mums=we+DATIVE@experiencer-case(DATIVE) | V patinka=like | S šis=this restoranas=restaurant .
      also: E S V / S (E V) / V E S
    liking-things.5:
      say: S vaikai=child+PLURAL | M [ labai=very>love ] | V mėgsta=like:mėgti>love@like-with(mėgti) | O ledus=ice-cream+ACCUSATIVE .
      also: S (M-V O) / S O V M / O (S M-V) / O S V M / S M O V
      not: ledus > ledai / ledams / ledais @object-case(ACCUSATIVE)
    wanting-and-ordering.1:
      say: S [ aš=i ] | V noriu=want@want-with(norėti) | O sumuštinio=sandwich+GENITIVE@verb-takes-case(norėti,GENITIVE) .
      also: S O V / O (S V)
      not: noriu sumuštinio > noriu sumuštinis / noriu sumuštiniu @verb-takes-case(norėti,GENITIVE) / nori sumuštinio @verb-agrees
    wanting-and-ordering.2:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V norite=want | O cukraus=sugar+GENITIVE@verb-takes-case(norėti,GENITIVE) ?
      also: X (S O V / O S V / V S O)
      not: cukraus > cukrus / cukrų / cukrumi @verb-takes-case(norėti,GENITIVE)
    wanting-and-ordering.3:
      say: S ji=she | V nenori=not+want | O ryžių=rice+GENITIVE@verb-takes-case(norėti,GENITIVE) .
      also: S O V / O (S V) / V S O
      not: ryžių > ryžiai / ryžius / ryžiams @verb-takes-case(norėti,GENITIVE)
    wanting-and-ordering.4:
      say: S [ aš=i ] | V norėčiau=want+CONDITIONAL>want+please@request-with(norėčiau) | O salotų=salad+GENITIVE .
      also: S O V / O (S V)
      not: norėčiau salotų > norėčiau salotos / norėčiau salotoms @verb-takes-case(norėti,GENITIVE) / norėtų salotų @verb-agrees
    wanting-and-ordering.5:
      say: S [ mes=we ] | V norėtume=want+CONDITIONAL>want+please@request-with(norėtume) | O sulčių=juice+GENITIVE .
      also: S O V / O (S V)
    story.1:
      say: S Sara=sara | C alkana=hungry | L2 ir=and | V2 nori=want | O2 sriubos=soup .
      clauses: 2=main
    story.2:
      say: S Omaras=omar | V išverda=cook:išvirti | O sriubą=soup , | L2 bet=but | S2 ji=it:ji>soup | C2 labai=very sūri=salty .
      clauses: 2=main
    story.3:
      say: X ar=QUESTION | E tau=you | V patinka=like | S mano=my sriuba=soup ?
    story.4:
      say: E man=i | V patinka=like | S dubenėlis=bowl .
    story.5:
      say: S Omaras=omar | V paragauja=taste-verb | O sriubos=soup | L2 ir=and | V2 skambina=call | P2 į=to restoraną=restaurant .
      clauses: 2=main
    story.6:
      say: V norėtume=want+we+CONDITIONAL | O picos=pizza .
    story.7:
      say: S padavėjas=waiter | T jau=already | V žino=know | O jų=their adresą=address .
  questions:
    - Kas patinka Sarai? | Dubenėlis. | Sriuba. | Duona.
    - Ką užsako Omaras? | Picą. | Salotų. | Ryžių.

shopping:
  title: Pirkiniai
  patterns:
    what-kind:
      name: Kaip pasakyti, koks
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - geras namas → gera kaina
        - didelė dėžė → didelę dėžę
        - nauji batai → naujų batų
    counting-and-amounts:
      name: Skaičiai ir kiekiai
      shape:
        - S V tris O
        - S V daug O
      notes: word-agrees-with(tris,pomidorus) number-takes-form(daug,GENITIVE)
      forms:
        - trys pomidorai → tris pomidorus → trijų pomidorų
        - du buteliai → dvi dėžės
        - parduotuvės → daug parduotuvių
  sentences:
    what-kind.1:
      say: S [ aš=i ] | V noriu=want | O baltų=white@adjective-agrees marškinių=shirt+GENITIVE@verb-takes-case(norėti,GENITIVE) .
      also: S O V / O (S V)
      not: baltų > baltas / balti / balto @adjective-agrees
    what-kind.2:
      say: E Ninai=nina+DATIVE | V reikia=need | O@thing-after-experiencer naujų=new@adjective-agrees batų=shoe+PLURAL+GENITIVE@verb-takes-case(reikia,GENITIVE) .
      also: E O V / O (E V) / V E O
      not: naujų > nauji / naujus / naujo @adjective-agrees
    what-kind.3:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V turite=have | O didelę=big@adjective-agrees dėžę=box+ACCUSATIVE ?
      also: X (S O V / O S V / V S O)
      not: didelę > didelė / didelis @adjective-agrees / didelį @noun-gender(dėžė,FEMININE)
    what-kind.4:
      say: E jai=she+DATIVE | V patinka=like | S [ ta=that ] raudona=red@adjective-before-noun suknelė=dress .
      also: E S V / S (E V) / V E S
    what-kind.5:
      say: S tai=that:tai | C gera=good@adjective-before-noun kaina=price .
      not: gera > geras @noun-gender(kaina,FEMININE) / gerai / gerą @adjective-agrees
      notes: no-verb-be
    counting-and-amounts.1:
      say: S Tomas=tom | V perka=buy | O tris=three+ACCUSATIVE@word-agrees-with(tris,pomidorus) pomidorus=tomato+PLURAL .
      also: S O V / O (S V)
      not: tris pomidorus > trys pomidorus @word-agrees-with(tris,pomidorus) / tris pomidorą @plural-form / tris pomidorai @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: E mums=we+DATIVE | V reikia=need | O@thing-after-experiencer šešių=six+GENITIVE@word-agrees-with(šešių,kiaušinių) kiaušinių=egg+PLURAL .
      also: E O V / O (E V) / V E O / V O ~E
      not: šešių > šeši / šešis / šešios @word-agrees-with(šešių,kiaušinių)
    counting-and-amounts.3:
      say: S [ aš=i ] | V norėčiau=want+CONDITIONAL | O dviejų=two butelių=bottle+PLURAL vandens=water+GENITIVE@number-takes-form(butelis,GENITIVE) .
      also:
        - S O V / O S V
        - aš norėčiau dviejų vandens butelių.
        - dviejų vandens butelių aš norėčiau.
      not: vandens > vanduo / vandenį / vandeniu @number-takes-form(butelis,GENITIVE)
    counting-and-amounts.4:
      say: P šioje=this gatvėje=street+in | V [ yra=exist ] | S@new-subject-last daug=many parduotuvių=store+PLURAL+GENITIVE@number-takes-form(daug,GENITIVE) .
      also:
        - (P V S)
        - parduotuvių šioje gatvėje yra daug.
        - šioje gatvėje parduotuvių yra daug.
      not: parduotuvių > parduotuvė / parduotuvės / parduotuves @number-takes-form(daug,GENITIVE)
    counting-and-amounts.5:
      say: S [ aš=i ] | V turiu=have | O truputį=a-little pinigų=money+GENITIVE@number-takes-form(truputį,GENITIVE) .
      also:
        - S O V / O (S V)
        - pinigų aš truputį turiu.
        - pinigų aš turiu truputį.
        - aš truputį turiu pinigų.
      not: pinigų > pinigai / pinigus / pinigas @number-takes-form(truputį,GENITIVE)
    story.1:
      say: S Leo=leo | V nori=want | O naujo=new palto=coat .
    story.2:
      say: S jis=he su=with>and Mija=mia | V yra=be | P brangioje=expensive parduotuvėje=store+in .
    story.3:
      say: S Leo=leo | V pasimatuoja=try-on:pasimatuoti | O penkis=five juodus=black ir=and keturis=four mėlynus=blue paltus=coat .
    story.4:
      say: S šie=this paltai=coat | E jam=he | V nepatinka=not+like .
    story.5:
      say: T tada=then | P ant=on kėdės=chair | S jis=he | V pamato=see:pamatyti | O rudą=brown paltą=coat .
    story.6:
      say: V noriu=want+i | O šito=this:šitas gražaus=beautiful palto=coat !
    story.7:
      say: X@address-first Leo=leo , | S tai=that:tai | C tavo=your senasis=old+DEFINITE paltas=coat .
  questions:
    - Kiek juodų paltų pasimatuoja Leo? | Penkis. | Keturis. | Du.
    - Kuris paltas patinka Leo? | Jo senasis paltas. | Mėlynas paltas. | Mijos paltas.

getting-to-know-you:
  title: Susipažinkime
  patterns:
    asking-what-who:
      name: Klausimai „kas?“ ir „ką?“
      shape:
        - ką S V ?
        - kas V O ?
      notes: question-word-first object-case(ACCUSATIVE)
      forms:
        - kas → ką
        - koks → kokia
    asking-where-when:
      name: Klausimai „kur?“ ir „kada?“
      shape:
        - kur S V ?
        - kada V S ?
      notes: question-word-first
  sentences:
    asking-what-who.1:
      say: O ką=what+ACCUSATIVE@object-case(ACCUSATIVE) | S [ tu=you ] | V studijuoji=study ?
      also: O V S / S O V
      not: ką > kas / kuo @object-case(ACCUSATIVE) / koks @word-for-this-sense(ką,koks)
    asking-what-who.2:
      say: C koks=what:koks@word-agrees-with(koks,vardas) | S jūsų=your:jūsų+POLITE vardas=name ?
      also: S C
      not: koks jūsų > kokia jūsų @word-agrees-with(koks,vardas) / ką jūsų @word-for-this-sense(koks,ką) / koks jūs @owner-case(GENITIVE)
      notes: no-verb-be
    asking-what-who.3:
      say: C kas=who | V [ yra=be ] | S ta=that aukšta=tall moteris=woman ?
      also:
        - C S V
        - S C V
    asking-what-who.4:
      say: O ką=what+ACCUSATIVE@object-case(ACCUSATIVE) | V reiškia=mean | S šis=this žodis=word ?
      also: O S V / S O V
      not: ką > kas / ko / kuo @object-case(ACCUSATIVE)
    asking-what-who.5:
      say: S kas=who@subject-case(NOMINATIVE) | V turi=have | O klausimą=question ?
      also:
        - S O V
        - O S V
      not: kas turi > ką turi / ko turi @subject-case(NOMINATIVE) / kas turėti @verb-agrees
    asking-where-when.1:
      say: P kur=where | S [ tu=you ] | V gyveni=live ?
      also: P V S / S P V
      not: tu gyveni > ar tu gyveni @word-not-needed(ar) / tu gyvena / tu gyventi @verb-agrees
    asking-where-when.2:
      say: T kada=when@word-for-this-sense(kada,kai) | V prasideda=start:prasidėti | S vakarėlis=party ?
      also: T S V / S T V
      not: kada prasideda > kai prasideda @word-for-this-sense(kada,kai) / kada pradeda @transitive-pair(prasidėti,pradėti) / kada ar prasideda @word-not-needed(ar)
    asking-where-when.3:
      say: P kur=where | V [ yra=be ] | S tualetas=restroom ?
      also: P S V / S P V
      not: yra tualetas > yra tualetą / yra tualeto @subject-case(NOMINATIVE) / esi tualetas @verb-agrees
    asking-where-when.4:
      say: T kada=when | V užsidaro=close:užsidaryti@transitive-pair(užsidaryti,uždaryti) | S biblioteka=library ?
      also: T S V / S T V
      not: kada užsidaro > kai užsidaro @word-for-this-sense(kada,kai) / kada užsidaryti @verb-agrees / kada ar užsidaro @word-not-needed(ar)
    asking-where-when.5:
      say: P kur=where | V [ yra=be ] | S mūsų=our svečiai=guest+PLURAL ?
      also: P S V / S P V
    story.1:
      say: P traukinyje=train+in | S Leo=leo | V kalbasi=talk | M su=with moterimi=woman .
    story.2:
      say: P kur=where | S jūs=you:jūs | V dirbate=work ?
    story.3:
      say: V dirbu=work+i | P biure=office+in | Pb netoli=near senojo=old+DEFINITE tilto=bridge .
    story.4:
      say: S mano=my jaunesnė_sesuo=younger-sister | X irgi=also:irgi | P ten=there | V dirba=work , | L2 o=and:o | S2 jos=her viršininkė=boss:viršininkė | C2 labai=very griežta=strict !
      clauses: 2=main
    story.5:
      say: C koks=what:koks | S jūsų=your:jūsų sesers=younger-sister:sesuo vardas=name ?
    story.6:
      say: S jos=her vardas=name | C Mija=mia .
    story.7:
      say: S aš=i | X ir=EMPHASIS | V esu=be | C ta=that labai=very griežta=strict jos=her viršininkė=boss:viršininkė .
  questions:
    - Kur yra biuras? | Netoli tilto. | Netoli bibliotekos. | Netoli viešbučio.
    - Kas ta moteris traukinyje? | Mijos viršininkė. | Mijos gydytoja. | Mijos kaimynė.

in-town:
  title: Mieste
  patterns:
    going-and-coming:
      name: Į kur ir iš kur
      shape:
        - S V į P
        - S V iš P
      notes: preposition-takes-case(į,ACCUSATIVE) preposition-takes-case(iš,GENITIVE)
      forms:
        - turgus → į turgų → iš turgaus
        - biuras → į biurą → iš biuro
        - stotis → į stotį → iš stoties
    giving-instructions:
      name: Nurodymai
      shape:
        - V+k O
        - V+kite O
      notes: command-form form-matches-listener negative-command-with(ne-)
      forms:
        - atidaryti → atidaryk, atidarykite
        - pamiršti → nepamiršk, nepamirškite
  sentences:
    going-and-coming.1:
      say: S Tomas=tom | V eina=go | P į=to@destination-marker(į) turgų=market+ACCUSATIVE@preposition-takes-case(į,ACCUSATIVE) .
      also: S P V / P (S V)
      not: į turgų > į turgaus / į turguje @preposition-takes-case(į,ACCUSATIVE) / turgų į @word-before-noun(į)
    going-and-coming.2:
      say: S šis=this traukinys=train | V atvyksta=come:atvykti | P iš=from@source-marker(iš) Paryžiaus=paris+GENITIVE@preposition-takes-case(iš,GENITIVE) .
      also: S P V / P (S V)
      not: Paryžiaus > Paryžius / Paryžių / Paryžiuje @preposition-takes-case(iš,GENITIVE)
    going-and-coming.3:
      say: X [ ar=QUESTION ] | S šis=this autobusas=bus | V važiuoja=go:važiuoti@motion-verb-kind(važiuoti) | P į=to oro_uostą=airport+ACCUSATIVE ?
      also: X (S V P)
      not: į oro_uostą > į oro_uostas / į oro_uoste @preposition-takes-case(į,ACCUSATIVE) / oro_uostą @word-needed(į)
    going-and-coming.4:
      say: T šeštadieniais=saturday+PLURAL | S [ mes=we ] | V einame=go | P į=to@destination-marker(į) paplūdimį=beach+ACCUSATIVE .
      also: S (V P T) / T S P V / P S (V T)
    going-and-coming.5:
      say: P iš=from@source-marker(iš) stoties=station+GENITIVE | Pb į=to@destination-marker(į) biurą=office+ACCUSATIVE | S [ aš=i ] | V einu=walk | M@focus-last [ pėsčiomis=walk:eiti_pėsčiomis ] .
      also:
        - S (V M P-Pb) / S (V M Pb-P) / (P Pb) S (V M) / P S (V M Pb)
        - S (P V M Pb) / M S V P Pb
      not: stoties į biurą > stotis į biurą / stotį į biurą @preposition-takes-case(iš,GENITIVE) / stoties į biure @preposition-takes-case(į,ACCUSATIVE)
    giving-instructions.1:
      say: X [ prašau=please ] , | V atidarykite=open+IMPERATIVE+POLITE@command-form | O duris=door .
      also: X , O V / (V O) , X / V , X , O / O , X , V
      not: atidarykite duris > atidaryk duris @form-matches-listener / atidarykite durys / atidarykite durims @object-case(ACCUSATIVE)
    giving-instructions.2:
      say: P ties=at:ties kampu=corner | V sukite=turn+IMPERATIVE+POLITE@command-form | Pb į_dešinę=right-direction .
      also: (P V Pb)
      not: sukite > suk @form-matches-listener / suka / suko @command-form
    giving-instructions.3:
      say: V pažiūrėk=look:pažiūrėti+IMPERATIVE@command-form | O į=to>at@verb-takes-preposition(pažiūrėti,į) žemėlapį=map .
      also:
        - O V
        - pažiūrėk žemėlapį.
    giving-instructions.4:
      say: V nepamiršk=not+forget+IMPERATIVE@negative-command-with(ne-) | O [ savo=your:savo@own-possessive(savo) ] bilieto=ticket+GENITIVE@negation-case(GENITIVE) !
      also: O V
      not: savo bilieto > tavo bilieto @own-possessive(savo) / savo bilietą / savo bilietas @negation-case(GENITIVE)
    giving-instructions.5:
      say: X [ prašau=please ] , | V palaukite=wait:palaukti+IMPERATIVE+PLURAL@command-form | P čia=here .
      also: X , P V / (V P) , X / V , X , P
      not: palaukite > palauk @form-matches-listener / palaukia / palaukiate @command-form
    story.1:
      say: S Mija=mia | M su=with Tomo=tom šunimi=dog | V eina=go | P į=to parką=park .
    story.2:
      say: S ji=she | V pamiršta=forget | O kelią=way-route namo=home:namo | L2 ir=and | V2 skambina=call | R2 Tomui=tom .
      clauses: 2=main
    story.3:
      say: V nesijaudink=not+worry+IMPERATIVE , | V2 sek=follow+IMPERATIVE | P2 paskui=behind:paskui šunį=dog .
      clauses: 2=main
    story.4:
      say: S šuo=dog | V bėga=run | P iš=from parko=park | Pb į=to turgų=market .
    story.5:
      say: P ten=there | S šuo=dog | V tupi=sit:tupėti | L2 ir=and | V2 žiūri=look | O2 į=to>at didelį=big kaulą=bone .
      clauses: 2=main
    story.6:
      say: S Mija=mia | V laukia=wait | T@duration-after-verb dešimt=ten minučių=minute , | L2 o=and:o | T2 tada=then | V2 nuperka=buy:nupirkti | O2 kaulą=bone .
      clauses: 2=main
    story.7:
      say: T dabar=now | S šuo=dog | V prisimena=remember | O kelią=way-route namo=home:namo !
  questions:
    - Kur bėga šuo? | Į turgų. | Į stotį. | Į paplūdimį.
    - Ką nuperka Mija? | Kaulą. | Žemėlapį. | Bilietą.

free-time:
  title: Laisvalaikis
  patterns:
    being-able:
      name: Ką mokate ir galite
      shape:
        - S moka V+ti
        - S gali V+ti
      notes: skill-or-possibility(mokėti,galėti) one-verb-changes
      forms:
        - moku, moki, moka → plaukti
        - galiu, gali, galime → ateiti
    how-often:
      name: Kaip dažnai
      shape:
        - S T V O
        - S V O T
      notes: frequency-before-verb focus-last present-for-habit
      forms: kartais → dažnai → visada
  sentences:
    being-able.1:
      say: S [ aš=i ] | V moku=can:mokėti@skill-or-possibility(mokėti,galėti) | Vb plaukti=swim+INFINITIVE .
      also: S Vb V / Vb (S V)
      not: moku plaukti > moku plaukiu / moku plaukia @one-verb-changes / moka plaukti @verb-agrees
    being-able.2:
      say: S Omaras=omar | V moka=can:mokėti@skill-or-possibility(mokėti,galėti) | Vb groti=play-music | O gitara=guitar+INSTRUMENTAL@verb-takes-case(groti,INSTRUMENTAL) .
      also: S (V Vb O) / (Vb O) (S V) / O S (V Vb)
      not: groti gitara > žaisti gitarą @word-for-this-sense(groti,žaisti) / groja gitara @one-verb-changes / groti gitarą @verb-takes-case(groti,INSTRUMENTAL)
    being-able.3:
      say: X [ ar=QUESTION ] | S [ tu=you ] | V moki=can:mokėti@ability-with(mokėti) | Vb šokti=dance ?
      also: X (S Vb V / Vb S V / V S Vb)
    being-able.4:
      say: S mano=my tėvas=father | V nemoka=not+can:mokėti@negative-in-verb | Vb dainuoti=sing .
      also: S Vb V / Vb (S V) / V S Vb
      not: nemoka dainuoti > nemoka dainuoja @one-verb-changes / nemoku dainuoti / nemokėti dainuoti @verb-agrees
    being-able.5:
      say: S [ mes=we ] | V galime=can@skill-or-possibility(mokėti,galėti) | Vb ateiti=come | T rytoj=tomorrow .
      also:
        - S (V Vb T) / T S (V Vb) / Vb S V T
        - Vb T S V / T Vb S V
      not: galime ateiti > galime ateiname @one-verb-changes / gali ateiti @verb-agrees / mokame ateiti @skill-or-possibility(mokėti,galėti)
    how-often.1:
      say: S Leo=leo | T dažnai=often | V keliauja=travel@present-for-habit .
      also: S V T / T (S V) / V S T
      not: dažnai keliauja > dažnas keliauja / dažna keliauja @form-needed(ADVERBIAL) / dažnai keliauti @verb-agrees
    how-often.2:
      say: S [ aš=i ] | V skaitau=read | T kiekvieną=every dieną=day+ACCUSATIVE@time-case(ACCUSATIVE) .
      also: S T V / T (S V) / V S T
      not: kiekvieną dieną > kiekviena diena / kiekviena dieną / kiekvieną dienoje @time-case(ACCUSATIVE)
    how-often.3:
      say: S [ mes=we ] | T kartais=sometimes | V žiūrime=watch@present-for-habit | O senus=old filmus=movie+PLURAL .
      also: S (V O T) / T S (V O) / O S (V T)
    how-often.4:
      say: P automobilyje=car+in | S ji=she | T visada=always | V klausosi=listen@present-for-habit | O muzikos=music+GENITIVE@verb-takes-case(klausytis,GENITIVE) .
      also:
        - S (P T-V O) / S T (P V O) / (P S) (T O) V / P S O V T / O S (P T V) / T S V (O P)
        - S (P T V O) / P S (T V O) / (P T) S V O
      not: muzikos > muzika / muzikai / muzikoje @verb-takes-case(klausytis,GENITIVE)
    how-often.5:
      say: S jie=they | V žaidžia=play | O tenisą=tennis | T kartą=once per=during>every savaitę=week+ACCUSATIVE@preposition-takes-case(per,ACCUSATIVE) .
      also: S (V O T) / T S (V O) / O S (V T)
      not: savaitę > savaitė / savaitės / savaitėje @preposition-takes-case(per,ACCUSATIVE)
    story.1:
      say: S Nina=nina | T dažnai=often | V eina=go | P prie=at>to upės=river , | L2 bet=but | V2 nemoka=not+can:mokėti | V2b plaukti=swim .
      clauses: 2=main
    story.2:
      say: S ponas_Silva=mr-silva | P ten=there | V plaukioja=swim:plaukioti | T kiekvieną=every rytą=morning .
    story.3:
      say: X ar=QUESTION | V galite=can+you | O mane=i | Vb išmokyti=teach ?
    story.4:
      say: X taip=yes , | L bet=but | E ir=also:ir man=i | V reikia=need | O@thing-after-experiencer pagalbos=help-noun – | V2 nemoku=not+can:mokėti+i | V2b siųsti=send | O2 nuotraukų=photo .
      clauses: 2=main
    story.5:
      say: S jie=they | M kartu=together | V treniruojasi=practice-verb | T kiekvieną=every šeštadienį=saturday .
    story.6:
      say: T dabar=now | S Nina=nina | V moka=can:mokėti | Vb plaukti=swim .
    story.7:
      say: L o=and:o | S ponas_Silva=mr-silva | T kiekvieną=every dieną=day | V išsiunčia=send:išsiųsti | O dvidešimt=twenty savo=his:savo katės=cat nuotraukų=photo !
  questions:
    - Kaip dažnai Nina ir ponas Silva treniruojasi kartu? | Kiekvieną šeštadienį. | Kiekvieną rytą. | Kiekvieną sekmadienį.
    - Kas yra pono Silvos nuotraukose? | Jo katė. | Jo sodas. | Upė.
