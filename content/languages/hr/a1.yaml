first-sentences:
  title: Prve rečenice
  patterns:
    who-does-what:
      name: Tko što radi
      shape: S V O
      notes: verb-agrees object-case(ACCUSATIVE) subject-in-verb
      forms:
        - ja govorim, ti govoriš, on govori
        - mi govorimo, vi govorite, oni govore
    who-someone-is:
      name: Tko je tko
      shape:
        - S je C
        - C sam
      notes: be-for-identity(biti) clitic-second verb-agrees
      forms:
        - ja sam, ti si, on je
        - mi smo, vi ste, oni su
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pije=drink@verb-agrees | O čaj=tea .
      also: (S V O)
      not: pije > pijem / piju / piti @verb-agrees
    who-does-what.2:
      say: S [ ja=i ] | V govorim=speak+i@subject-in-verb | O engleski=english .
      also: (S V O)
      not: govorim > govori / govoriš / govoriti @verb-agrees
    who-does-what.3:
      say: S [ mi=we ] | V trebamo=need+we@subject-in-verb | O taksi=taxi .
      also: (S V O)
      not: trebamo > trebam / trebate / trebati @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V kupuje=buy:kupovati@verb-agrees | O kruh=bread .
      also: (S V O)
      not: kupuje > kupujem / kupuju / kupovati @verb-agrees
    who-does-what.5:
      say: S djeca=child+PLURAL | V jedu=eat@verb-agrees | O jabuke=apple+PLURAL .
      also: (S V O)
      not: jedu jabuke > jede jabuke / jesti jabuke @verb-agrees / jedu jabukama @object-case(ACCUSATIVE)
    who-someone-is.1:
      say: S Sara=sara | V je=be@be-for-identity(biti) | C liječnica=doctor:liječnica .
      also: C V S
      not: Sara je > je Sara @clitic-second / Sara @word-needed(je) / Sara sam @verb-agrees
    who-someone-is.2:
      say: S ja=i | V sam=be@verb-agrees | C studentica=student:studentica@form-matches-speaker .
      also:
        - C V ~S
        - C V S
      not: ja sam studentica > sam studentica @clitic-second / ja je studentica / ja si studentica @verb-agrees
    who-someone-is.3:
      say: S on=he | V je=be@be-for-identity(biti) | C učitelj=teacher .
      also: C V / C V S ~S
      not: on je > je @clitic-second / on @word-needed(je) / on su @verb-agrees
    who-someone-is.4:
      say: S mi=we | V smo=be@verb-agrees | C susjedi=neighbor+PLURAL@plural-form .
      also: C V / C V S ~S
      not: mi smo susjedi > smo susjedi @clitic-second / mi su susjedi @verb-agrees / mi smo susjed @plural-form
    who-someone-is.5:
      say: S ti=you | V si=be@verb-agrees | C umjetnica=artist:umjetnica@form-matches-listener !
      also: C V / C V S ~S
    story.1:
      say: S Tom=tom i=and Mia=mia | V su=be | C susjedi=neighbor .
    story.2:
      say: S Tom=tom | V kuha=cook | O ribu=fish .
    story.3:
      say: S Mia=mia | V otvara=open:otvarati | O prozor=window .
    story.4:
      say: S mačka=cat | V krade=steal | O ribu=fish !
    story.5:
      say: S Tom=tom i=and Mia=mia | Vc se=REFLEXIVE@reflexive-verb(se) | V smiju=laugh .
    story.6:
      say: V jedu=eat+they | O kruh=bread .
      notes: subject-in-verb
    story.7:
      say: T sada=now | V su=be+they | C prijatelji=friend .
  questions:
    - Tko otvara prozor? | Mia. | Tom. | Mačka.
    - Što jedu Tom i Mia? | Kruh. | Ribu. | Jabuke.

daily-life:
  title: Svakodnevica
  patterns:
    saying-when:
      name: Kada se što događa
      shape:
        - S V T
        - T V O
      notes: time-first present-for-habit
      forms:
        - jutro → ujutro
        - devet sati → u devet sati
        - nedjelja → nedjeljom
        - noć → noću
    saying-where:
      name: Gdje je što
      shape: S V P
      notes: place-after-verb location-case(LOCATIVE) preposition-takes-case(blizu,GENITIVE)
      forms:
        - bolnica → u bolnici
        - stol → na stolu
        - rijeka → blizu rijeke
        - krevet → ispod kreveta
  sentences:
    saying-when.1:
      say: S Nina=nina | V trči=run | T@focus-last ujutro=in+morning:ujutro .
      also: (S V T)
      not: trči ujutro > trči u ujutro @word-not-needed(u) / trči jutro @form-of-word(jutro,ujutro) / trčim ujutro @verb-agrees
    saying-when.2:
      say: T danas=today | V radim=work+i@subject-in-verb .
      also: V T
      not: danas radim > u danas radim @word-not-needed(u) / danas jesam radim @word-not-needed(jesam) / danas raditi @verb-agrees
    saying-when.3:
      say: S banka=bank | Vc se=REFLEXIVE@reflexive-verb(se) | V otvara=open:otvarati | T@focus-last u=in>at@time-marker(u) devet=nine [ sati=oclock ] .
      also:
        - S Vc T V / T Vc (S V)
        - T S Vc V
        - u devet se sati otvara banka.
      not: u devet sati > na devet sati / devet sati @time-marker(u) / u devet sat @number-takes-form(devet,GENITIVE)
    saying-when.4:
      say: T nedjeljom=sunday+INSTRUMENTAL@time-case(INSTRUMENTAL) | V igramo=play+we | O nogomet=soccer .
      also: (T V O)
      not: nedjeljom > nedjelja / nedjelji @time-case(INSTRUMENTAL) / na nedjeljom @word-not-needed(na)
      notes: subject-in-verb
    saying-when.5:
      say: S [ on=he ] | V piše=write | T@focus-last noću=night+INSTRUMENTAL@time-case(INSTRUMENTAL) .
      also: (S V T)
      not: noću > noć @time-case(INSTRUMENTAL) / na noću @word-not-needed(na) / u noću @word-not-needed(u)
    saying-where.1:
      say: S Sara=sara | V radi=work | P u=in bolnici=hospital+LOCATIVE@location-case(LOCATIVE) .
      also: (S V P)
      not: u bolnici > u bolnica / u bolnicu @location-case(LOCATIVE) / na bolnica @place-marker(u)
    saying-where.2:
      say: V živim=live+i | P blizu=near rijeke=river+GENITIVE@preposition-takes-case(blizu,GENITIVE) .
      also: P V
      not: rijeke > rijeku / rijekom @preposition-takes-case(blizu,GENITIVE) / na rijeke @word-not-needed(na)
      notes: subject-in-verb
    saying-where.3:
      say: S ključevi=key+PLURAL | V su=be | P na=on stolu=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: stolu > stol / stola / stolom @location-case(LOCATIVE)
    saying-where.4:
      say: S mačka=cat | V spava=sleep | P ispod=under kreveta=bed+GENITIVE@preposition-takes-case(ispod,GENITIVE) .
      also: (S V P)
      not: kreveta > krevet / krevetu / krevetom @preposition-takes-case(ispod,GENITIVE)
    saying-where.5:
      say: S mi=we | V smo=be | P kod=at kuće=house>home@fixed-expression(kod_kuće) .
      also: P V / P V S ~S
    story.1:
      say: S Omar=omar | V radi=work | P u=in školi=school .
    story.2:
      say: T danas=today | Vb se=REFLEXIVE | V@verb-after-clitics budi=wake-up:buditi_se+he | Tb@focus-last kasno=late-adv .
    story.3:
      say: V doručkuje=eat:doručkovati+breakfast+he | P u=in autobusu=bus .
    story.4:
      say: T u=in>at osam=eight sati=oclock | V je=be+he | P u=in učionici=classroom .
    story.5:
      say: L ali=but | S djeca=child+PLURAL | V nisu=not+be | P ondje=there .
    story.6:
      say: T u=in>at devet=nine sati=oclock | V zove=call:zvati | S@new-subject-last Sara=sara .
    story.7:
      say: X Omare=omar+VOCATIVE@address-form , | T danas=today | V je=be | S praznik=holiday !
  questions:
    - Gdje Omar doručkuje? | U autobusu. | Kod kuće. | U školi.
    - Kada zove Sara? | U devet sati. | U osam sati. | Noću.

yes-and-no:
  title: Da i ne
  patterns:
    saying-no:
      name: Nijekanje
      shape:
        - S ne V O
        - S nije C
      notes: negation-with(ne) negation-before-verb
      forms:
        - jedem → ne jedem
        - sam → nisam
        - je → nije
        - smo → nismo
    yes-no-questions:
      name: Pitanja s odgovorom da ili ne
      shape:
        - V li S O ?
        - je li S P ?
      notes: verb-first-in-question question-with(li)
      forms:
        - govorite → govorite li?
        - je → je li?
  sentences:
    saying-no.1:
      say: V ne=not@negation-before-verb jedem=eat+i | O meso=meat .
      also: O V
      not: ne jedem > jedem ne @negation-before-verb / nisam jedem / nije jedem @negation-with(ne)
      notes: subject-in-verb
    saying-no.2:
      say: S Mia=mia | V ne=not@negation-before-verb pije=drink | O kavu=coffee+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S V O)
      not: ne pije > pije ne @negation-before-verb / nije pije @negation-with(ne) / ne piti @verb-agrees
    saying-no.3:
      say: X oprostite=sorry , | V ne=not@negation-before-verb razumijem=understand+i .
      also: V , X
    saying-no.4:
      say: S [ mi=we ] | V nismo=not+be+we@contraction(ne,smo) | C turisti=tourist+PLURAL .
      also: (S V) C / C V S
      not: nismo > ne smo / smo ne @contraction(ne,smo) / nisu @verb-agrees
    saying-no.5:
      say: S telefon=phone | V nije=not+be@contraction(ne,je) | P u=in torbi=bag+LOCATIVE .
      also: (S V) P / P V S
      not: nije > ne je / je ne @contraction(ne,je) / nisu @verb-agrees
    yes-no-questions.1:
      say: V govorite=speak+you+POLITE [ li=QUESTION@question-with(li) ] | O engleski=english ?
      not: govorite li engleski > li govorite engleski / govorite engleski li @question-particle-after-focus(li) / govoriš li engleski @form-matches-listener
    yes-no-questions.2:
      say: V trebaš=need+you [ li=QUESTION@question-with(li) ] | O pomoć=help-noun ?
      not: trebaš li pomoć > li trebaš pomoć / trebaš pomoć li @question-particle-after-focus(li) / trebate li pomoć @form-matches-listener
    yes-no-questions.3:
      say: V staje=stop:stajati li=QUESTION@question-with(li) | S vlak=train | P ovdje=here ?
      also:
        - V P S
        - vlak staje ovdje?
        - vlak ovdje staje?
        - ovdje staje vlak?
    yes-no-questions.4:
      say: V je=be li=QUESTION@question-with(li) | S Leo=leo | P u=in hotelu=hotel+LOCATIVE ?
      also:
        - V P S
        - Leo je u hotelu?
      not: je li Leo > li je Leo / je Leo li @question-particle-after-focus(li) / jesu li Leo @verb-agrees
    yes-no-questions.5:
      say: V znaju=know li=QUESTION@question-with(li) | S [ oni=they ] | O adresu=address+ACCUSATIVE ?
      also: oni znaju adresu?
      not: znaju li oni > znaju oni li / li znaju oni @question-particle-after-focus(li) / znati li oni @verb-agrees
    story.1:
      say: S mačka=cat | V ne=not jede=eat | L2 pa=so>and | S2 gospodin_Silva=mr-silva | V2 zove=call:zvati | O2 Saru=sara .
      clauses: 2=main
    story.2:
      say: V treba=need li=QUESTION | E mački=cat+DATIVE@experiencer-case(DATIVE) | S lijek=medicine ?
    story.3:
      say: X žao_mi_je=sorry:žao_mi_je , | V ne=not znam=know+i .
    story.4:
      say: T navečer=in+evening:navečer | S Sara=sara | V vidi=see | O Toma=tom i=and mačku=cat | P u=in vrtu=garden .
    story.5:
      say: X Tome=tom+VOCATIVE , | V hraniš=feed li=QUESTION | S ti=you | O mačku=cat ?
    story.6:
      say: X da=yes , | L a=and:a | V hrani=feed | Oc je=she>cat | S@new-subject-last i=and>also Mia=mia .
    story.7:
      say: X gospodine_Silva=mr-silva+VOCATIVE , | E mački=cat+DATIVE | V ne=not treba=need | S liječnik=doctor !
  questions:
    - Gdje Sara vidi mačku? | U vrtu. | Ispod kreveta. | Blizu rijeke.
    - Tko hrani mačku? | Tom i Mia. | Sara i Omar. | Leo i Nina.

family:
  title: Obitelj
  patterns:
    having-something:
      name: Što imamo
      shape:
        - S ima O
        - S nema O
      notes: have-with(imati) object-case(ACCUSATIVE) animate-object
      forms:
        - imam → nemam
        - pas → imam psa
        - auto → imam auto
        - farma → imam farmu
    whose-it-is:
      name: Čije je što
      shape: S je moj C
      notes: owner-before-thing possessive-agrees
      forms:
        - moj, moja, moje
        - Sara → Sarin muž
        - Tom → Tomova sestra
  sentences:
    having-something.1:
      say: S Tom=tom | V ima=have@have-with(imati) | O psa=dog+ACCUSATIVE@animate-object .
      also: (S V O)
      not: ima psa > ima pas @animate-object / ima psu @object-case(ACCUSATIVE) / imam psa @verb-agrees
    having-something.2:
      say: V imam=have+i@have-with(imati) | O starijeg=old+COMPARATIVE brata=older-brother:brat+ACCUSATIVE@animate-object .
      also: O V
      not: starijeg brata > stariji brat @animate-object / stariji brata @adjective-agrees / starijeg brat @animate-object
    having-something.3:
      say: V imate=have+you+POLITE@have-with(imati) [ li=QUESTION ] | O djece/djecu=child+PLURAL ?
      also: imate li djecu?
    having-something.4:
      say: S [ oni=they ] | V imaju=have@have-with(imati) | O kćer=daughter+ACCUSATIVE@form-of-word(kći,kćer) .
      also: (S V O)
      not: imaju kćer > imaju kći @object-case(ACCUSATIVE) / imamo kćer / imati kćer @verb-agrees
    having-something.5:
      say: S [ mi=we ] | V nemamo=not+have+we@contraction(ne,imamo) | O auto=car .
      also: (S V O)
      not: nemamo > ne imamo / imamo ne / nismo imamo @contraction(ne,imamo)
    whose-it-is.1:
      say: S ovo=this | V je=be | C moja=my+FEMININE@possessive-agrees obitelj=family .
      not: moja > moj / moje / moji @noun-gender(obitelj,FEMININE)
    whose-it-is.2:
      say: S Omar=omar | V je=be | C Sarin=sara+POSSESSIVE@owner-before-thing muž=husband .
      also:
        - C V S
        - Sarin je muž Omar.
      not: Sarin > Sara @form-needed(POSSESSIVE) / Sarina / Sarino @possessive-agrees
    whose-it-is.3:
      say: V je=be li=QUESTION | S ovo=this | C tvoj=your@possessive-agrees kišobran=umbrella ?
      also: ovo je tvoj kišobran?
      not: tvoj > tvoja / tvoje @possessive-agrees / ti @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S njezina=her+FEMININE@possessive-agrees majka=mother | V je=be | C medicinska_sestra=nurse .
      also:
        - C V S
        - njezina je majka medicinska sestra.
      not: njezina > njezin / njezino / njezine @possessive-agrees
    whose-it-is.5:
      say: S naši=our+PLURAL@possessive-agrees roditelji=parent+PLURAL | V imaju=have | O farmu=farm+ACCUSATIVE .
      also: O V S / S O V
    story.1:
      say: S Mia=mia | P u=in knjizi=book gospodina_Silve=mr-silva+GENITIVE@owner-case(GENITIVE) | V pronalazi=find:pronalaziti | O fotografiju=photo .
    story.2:
      say: P na=on fotografiji=photo | V je=be | S mlad=young muškarac=man | Pb na=on motociklu=motorcycle .
    story.3:
      say: V je=be li=QUESTION | S ovo=this | C vaš=your:vaš+POLITE sin=son ?
    story.4:
      say: X ne=no , | C to=that | V sam=be | S ja=i !
    story.5:
      say: S motocikl=motorcycle | V je=be | P u=in mojoj=my garaži=garage , | L2 a=and:a | V2 imam=have+i | O2 i=and>also ključ=key .
      clauses: 2=main
    story.6:
      say: V imate=have+you+POLITE li=QUESTION | T danas=today | O vremena=time+GENITIVE ?
    story.7:
      say: T poslijepodne=afternoon | S susjedi=neighbor | V vide=see | O Miju=mia i=and gospodina_Silvu=mr-silva | P na=on motociklu=motorcycle !
  questions:
    - Gdje Mia pronalazi fotografiju? | U knjizi. | U torbi. | U garaži.
    - Tko je muškarac na fotografiji? | Gospodin Silva. | Sin gospodina Silve. | Sarin muž.

at-home:
  title: Kod kuće
  patterns:
    describing-things:
      name: Kakvo je što
      shape: S je C
      notes: adjective-agrees clitic-second
      forms:
        - čaj je hladan
        - voda je hladna
        - mlijeko je hladno
        - ručnici su čisti
    what-is-there:
      name: Što se gdje nalazi
      shape:
        - P je S
        - P nema O
      notes: place-first new-subject-last absence-with(nema) negation-case(GENITIVE)
      forms:
        - mlijeko → nema mlijeka
  sentences:
    describing-things.1:
      say: S kuhinja=kitchen | V je=be | C mala=small:mali+FEMININE@adjective-agrees .
      also: C V S
      not: je mala > je mali / je malo @adjective-agrees / mala @word-needed(je)
    describing-things.2:
      say: S voda=water | V je=be | C hladna=cold+FEMININE@adjective-agrees .
      also: C V S
      not: hladna > hladan / hladno / hladne @adjective-agrees
    describing-things.3:
      say: S vaša=your:vaš+POLITE kuća=house | V je=be | C prekrasna=beautiful:prekrasan+FEMININE@adjective-agrees !
      also:
        - C V S
        - vaša je kuća prekrasna!
        - S C V
    describing-things.4:
      say: V jesu=be@form-of-word(su,jesu) [ li=QUESTION ] | S ručnici=towel+PLURAL | C čisti=clean+PLURAL@adjective-agrees ?
      also: V C S
      not: čisti > čist / čiste / čisto @adjective-agrees
    describing-things.5:
      say: M jako=very:jako | V sam=be+i | C umorna=tired+FEMININE@form-matches-speaker .
      also: C V M / M C V
      not: jako sam umorna > sam jako umorna @clitic-second / jako sam umoran @form-matches-speaker / jako sam umorno @adjective-agrees
    what-is-there.1:
      say: P u=in vrtu=garden+LOCATIVE | V je=be>exist@existence-with(je) | S@new-subject-last stablo=tree .
      also: S V P
      not: vrtu je > vrt je @location-case(LOCATIVE) / vrtu su @verb-agrees / je vrtu @clitic-second
    what-is-there.2:
      say: P na=on polici=shelf+LOCATIVE | V su=be>exist@verb-agrees | S@new-subject-last šalice=cup+PLURAL .
      also: S V P
      not: polici su > polici je @verb-agrees / policu su @location-case(LOCATIVE) / su polici @clitic-second
    what-is-there.3:
      say: V ima=have>exist@existence-with(ima) li=QUESTION | P u=in kupaonici=bathroom+LOCATIVE | S@new-subject-last tuš=shower ?
      also:
        - V S P
        - u kupaonici ima tuš?
    what-is-there.4:
      say: P u=in hladnjaku=fridge+LOCATIVE | V nema=not+have>not+exist@absence-with(nema) | O mlijeka=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V O)
      not: nema mlijeka > nema mlijeko @negation-case(GENITIVE) / nije mlijeka @absence-with(nema) / ne ima mlijeka @contraction(ne,ima)
      notes: impersonal-no-subject
    what-is-there.5:
      say: P u=in mojoj=my sobi=room+LOCATIVE | V je=be>exist@existence-with(je) | S@new-subject-last miš=mouse !
      also:
        - S V P
        - u mojoj je sobi miš!
    story.1:
      say: S Mijin=mia+POSSESSIVE stan=apartment | V je=be | C lijep=nice , | L2 ali=but | P2 u=in njemu=he>it | V2 nema=not+have>not+exist | O2 stolica=chair .
      clauses: 2=main
    story.2:
      say: T danas=today | Ec joj=she+DATIVE>her | V je=be | S rođendan=birthday , | L2 a=and:a | C2 sama=alone | V2 je=be+she .
      clauses: 2=main
    story.3:
      say: T navečer=in+evening:navečer | V čuje=hear+she | O buku=noise .
    story.4:
      say: P pred=in-front:pred vratima=door | V su=be>exist | S@new-subject-last neki=some:neki ljudi=people !
    story.5:
      say: S to=that>they | V su=be | C njezini=her susjedi=neighbor .
    story.6:
      say: S Tom=tom | V donosi=bring:donositi | O tortu=cake , | L2 a=and:a | S2 svatko=everyone:svatko | V2 donosi=bring:donositi | O2 i=and>also stolicu=chair .
      clauses: 2=main
    story.7:
      say: T sada=now | V je=be | S stan=apartment | C pun=full | L2 i=and | S2 Mia=mia | V2 je=be | C2 sretna=happy .
      clauses: 2=main
  questions:
    - Tko je pred vratima? | Mijini susjedi. | Mijini roditelji. | Mijin stariji brat.
    - Što svatko donosi? | Stolicu. | Šalicu. | Knjigu.

food:
  title: Hrana
  patterns:
    liking-things:
      name: Što volimo
      shape:
        - S voli O
        - sviđa E se S
      notes: like-with(voljeti) object-case(ACCUSATIVE) liked-thing-is-subject(sviđati_se)
      forms:
        - čokolada → volim čokoladu
        - restoran → sviđa mi se restoran
    wanting-and-ordering:
      name: Želje i naručivanje
      shape:
        - želim O
        - ja bih O , molim
      notes: want-with(željeti) object-case(ACCUSATIVE) request-with(bih)
      forms:
        - salata → ja bih salatu
        - sok → mi bismo sok
  sentences:
    liking-things.1:
      say: V volim=like+i@like-with(voljeti) | O čokoladu=chocolate+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V
      not: čokoladu > čokolada / čokoladi / čokoladom @object-case(ACCUSATIVE)
    liking-things.2:
      say: V voliš=like+you@like-with(voljeti) [ li=QUESTION ] | O sir=cheese ?
    liking-things.3:
      say: S moja=my kći=daughter | V ne=not voli=like@like-with(voljeti) | O povrće=vegetable .
      also: (S V O)
      not: ne voli > ne sviđa @like-with(voljeti) / nije voli @negation-with(ne) / ne volim @verb-agrees
    liking-things.4:
      say: V@verb-before-new-subject sviđa=like:sviđati_se@liked-thing-is-subject(sviđati_se) | Ec nam=we+DATIVE@experiencer-case(DATIVE) | Vc se=REFLEXIVE | S ovaj=this restoran=restaurant .
      also:
        - S Ec Vc V
        - ovaj nam se restoran sviđa.
        - S V Ec Vc
      not: sviđa nam se > sviđa se nam @clitic-cluster / sviđamo nam se @liked-thing-is-subject(sviđati_se) / sviđa nas se @experiencer-case(DATIVE)
    liking-things.5:
      say: S djeca=child+PLURAL | V obožavaju=love:obožavati@like-with(obožavati) | O sladoled=ice-cream .
      also: (S V O)
      not: obožavaju sladoled > obožava sladoled / obožavati sladoled @verb-agrees / obožavaju sladoledu @object-case(ACCUSATIVE)
    wanting-and-ordering.1:
      say: V želim=want+i@want-with(željeti) | O sendvič=sandwich .
      also: O V
      not: želim sendvič > želim sendviču / želim sendvičem @object-case(ACCUSATIVE) / željeti sendvič @verb-agrees
    wanting-and-ordering.2:
      say: V želite=want+you+POLITE@want-with(željeti) [ li=QUESTION ] | O šećer=sugar ?
    wanting-and-ordering.3:
      say: S [ ona=she ] | V ne=not želi=want@want-with(željeti) | O rižu=rice+ACCUSATIVE .
      also: (S V O)
      not: ne želi rižu > ne želi riža @object-case(ACCUSATIVE) / nije želi rižu @negation-with(ne) / ne želim rižu @verb-agrees
    wanting-and-ordering.4:
      say: S ja=i | V@clitic-second bih=CONDITIONAL>want@request-with(bih) | O salatu=salad+ACCUSATIVE , | X [ molim=please ] .
      also:
        - X , S V O
        - O V , X / X , O V ~S
      not: ja bih salatu > bih ja salatu @clitic-second / ja bih salata @object-case(ACCUSATIVE) / ja bismo salatu @verb-agrees
    wanting-and-ordering.5:
      say: S mi=we | V@clitic-second bismo=CONDITIONAL>want@request-with(bismo) | O sok=juice , | X [ molim=please ] .
      also:
        - X , S V O
        - O V , X / X , O V ~S
      not: mi bismo > bismo mi @clitic-second / mi bih / mi biste @verb-agrees
    story.1:
      say: S Sara=sara | V je=be | C gladna=hungry | L2 i=and | V2 želi=want | O2 juhu=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V kuha=cook , | L2 ali=but | S2 juha=soup | E2c mu=he+DATIVE>his | V2 je=be | C2 jako=very:jako slana=salty .
      clauses: 2=main
    story.3:
      say: V sviđa=like:sviđati_se li=QUESTION | Ec ti=you+DATIVE | Vc se=REFLEXIVE | S moja=my juha=soup ?
    story.4:
      say: V@verb-before-new-subject sviđa=like:sviđati_se | Ec mi=i+DATIVE | Vc se=REFLEXIVE | S@new-subject-last zdjela=bowl .
    story.5:
      say: S Omar=omar | V kuša=taste-verb | O juhu=soup | L2 i=and | V2 zove=call:zvati | O2 restoran=restaurant .
      clauses: 2=main
    story.6:
      say: S mi=we | V@clitic-second bismo=CONDITIONAL>want | O jednu=one pizzu=pizza , | X molim=please .
    story.7:
      say: S konobar=waiter | T već=already | V zna=know | O njihovu=their adresu=address .
  questions:
    - Što se sviđa Sari? | Zdjela. | Juha. | Kruh.
    - Što Omar naručuje? | Pizzu. | Salatu. | Rižu.

shopping:
  title: Kupnja
  patterns:
    what-kind:
      name: Kakav, kakva, kakvo
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - bijela košulja → želim bijelu košulju
        - novi kaput → želim novi kaput
        - nove cipele → želim nove cipele
    counting-and-amounts:
      name: Brojevi i količine
      shape:
        - S V tri O
        - S V mnogo O
      notes: number-takes-form(šest,GENITIVE) number-takes-form(mnogo,GENITIVE)
      forms:
        - jedna boca, jedno jaje
        - dvije, tri, četiri boce
        - pet boca, šest jaja
        - novac → malo novca
  sentences:
    what-kind.1:
      say: V želim=want+i | O bijelu=white@adjective-agrees košulju=shirt+ACCUSATIVE .
      also: O V
      not: bijelu > bijela / bijeli / bijelo @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V treba=need | O nove=new@adjective-agrees cipele=shoe+PLURAL .
      also: (S V O)
      not: nove > novi / novu / novo @adjective-agrees
    what-kind.3:
      say: V imate=have+you+POLITE [ li=QUESTION ] | O veliku=big@adjective-agrees kutiju=box+ACCUSATIVE ?
      not: veliku kutiju > velika kutija @object-case(ACCUSATIVE) / veliki kutiju / velika kutiju @adjective-agrees
    what-kind.4:
      say: V@verb-before-new-subject sviđa=like:sviđati_se | Ec joj=she+DATIVE | Vc se=REFLEXIVE | S crvena=red@adjective-before-noun haljina=dress .
      also:
        - S Ec Vc V
        - crvena joj se haljina sviđa.
        - S V Ec Vc
    what-kind.5:
      say: S to=that | V je=be | C dobra=good@adjective-agrees cijena=price .
      also: dobra je to cijena.
      not: dobra > dobar / dobro / dobru @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kupuje=buy:kupovati | O tri=three@word-before-noun(tri) rajčice=tomato .
      also: (S V O)
      not: rajčice > rajčica / rajčicu / rajčici @form-of-word(rajčica,rajčice)
    counting-and-amounts.2:
      say: V trebamo=need+we | O šest=six jaja=egg+GENITIVE+PLURAL@number-takes-form(šest,GENITIVE) .
      also: O V
    counting-and-amounts.3:
      say: V htio=want:htjeti | Vc bih=CONDITIONAL+i | O dvije=two+FEMININE@word-agrees-with(dvije,boce) boce=bottle vode=water+GENITIVE .
      also:
        - O Vc V
        - O V Vc
      not: dvije boce vode > dva boce vode @noun-gender(boca,FEMININE) / dvije boce vodu @number-takes-form(boca,GENITIVE) / dvije boca vode @form-of-word(boca,boce)
    counting-and-amounts.4:
      say: P u=in ovoj=this ulici=street | V ima=have>exist | O mnogo=many trgovina=store+GENITIVE+PLURAL@number-takes-form(mnogo,GENITIVE) .
      also: (P V O)
      not: trgovina > trgovinu / trgovini / trgovinama @number-takes-form(mnogo,GENITIVE)
    counting-and-amounts.5:
      say: V imam=have+i | O malo=a-little novca=money+GENITIVE@number-takes-form(malo,GENITIVE) .
      also:
        - O V
        - novca imam malo.
      not: novca > novac / novcu / novcem @number-takes-form(malo,GENITIVE)
    story.1:
      say: S Leo=leo | V želi=want | O novi=new kaput=coat .
    story.2:
      say: S on=he i=and Mia=mia | V su=be | P u=in skupoj=expensive trgovini=store .
    story.3:
      say: S Leo=leo | V isprobava=try-on | O pet=five crnih=black i=and četiri=four plava=blue kaputa=coat .
    story.4:
      say: S ti=that>this kaputi=coat | Ec mu=he+DATIVE | Vc se=REFLEXIVE | V ne=not sviđaju=like:sviđati_se .
    story.5:
      say: T onda=then | P na=on stolici=chair | V vidi=see+he | O smeđi=brown kaput=coat .
    story.6:
      say: V želim=want+i | O ovaj=this lijepi=beautiful kaput=coat !
    story.7:
      say: X Leo=leo+VOCATIVE , | S to=that | V je=be | C tvoj=your stari=old kaput=coat .
  questions:
    - Koliko crnih kaputa Leo isprobava? | Pet. | Četiri. | Dva.
    - Koji se kaput sviđa Leu? | Njegov stari kaput. | Plavi kaput. | Mijin kaput.

getting-to-know-you:
  title: Upoznavanje
  patterns:
    asking-what-who:
      name: Pitanja što i tko
      shape:
        - što V S ?
        - tko V O ?
      notes: question-word-first clitic-second
    asking-where-when:
      name: Pitanja gdje i kada
      shape:
        - gdje V S ?
        - kada V S ?
      notes: question-word-first clitic-second
  sentences:
    asking-what-who.1:
      say: O što=what@question-word-first | V studiraš=study+you ?
      not: što studiraš > tko studiraš @word-for-this-sense(što,tko) / što si studiraš @word-not-needed(si) / što studirate @form-matches-listener
    asking-what-who.2:
      say: M kako=how>what@fixed-expression(kako_se_zovete) | Vc se=REFLEXIVE | V@focus-last zovete=call-name:zvati_se+you+POLITE>name ?
      not: kako se zovete > što se zovete @fixed-expression(kako_se_zovete) / kako zovete se @clitic-second / kako se zoveš @form-matches-listener
    asking-what-who.3:
      say: C tko=who@question-word-first | V je=be | S ona=that:onaj visoka=tall žena=woman ?
    asking-what-who.4:
      say: O što=what@question-word-first | V znači=mean | S ova=this riječ=word ?
      also: O S V
    asking-what-who.5:
      say: S tko=who@subject-case(NOMINATIVE) | V ima=have | O pitanje=question ?
      not: tko ima > koga ima / kome ima @subject-case(NOMINATIVE) / tko imaju @verb-agrees
    asking-where-when.1:
      say: P gdje=where@question-word-first | V živiš=live+you ?
      not: gdje živiš > kamo živiš @word-for-this-sense(gdje,kamo) / gdje si živiš @word-not-needed(si) / gdje živite @form-matches-listener
    asking-where-when.2:
      say: T kada=when@question-word-first | V počinje=start:počinjati | S zabava=party ?
      also: T S V
    asking-where-when.3:
      say: P gdje=where@question-word-first | V je=be | S toalet=restroom ?
      not: gdje je toalet > gdje toalet je @clitic-second / kamo je toalet @word-for-this-sense(gdje,kamo) / gdje su toalet @verb-agrees
    asking-where-when.4:
      say: T kada=when@question-word-first | Vb se=REFLEXIVE | V@verb-after-clitics zatvara=close:zatvarati | S knjižnica=library ?
      also: T Vb S V
      not: kada se zatvara > kada zatvara se / se kada zatvara @clitic-second / kada se zatvaraju @verb-agrees
    asking-where-when.5:
      say: P gdje=where@question-word-first | V su=be | S naši=our gosti=guest+PLURAL ?
      not: su naši gosti > naši gosti su @clitic-second / je naši gosti @verb-agrees / su naš gosti @possessive-agrees
    story.1:
      say: S Leo=leo | P u=in vlaku=train | V razgovara=talk | M s=with jednom=one ženom=woman .
    story.2:
      say: P gdje=where | V radite=work+you+POLITE ?
    story.3:
      say: V radim=work+i | P u=in uredu=office | Pb blizu=near starog=old mosta=bridge .
    story.4:
      say: P ondje=there | V radi=work | S@new-subject-last i=and>also moja=my mlađa=young+COMPARATIVE sestra=younger-sister:sestra , | L2 a=and:a | S2 šefica=boss:šefica | E2c joj=she+DATIVE>her | V2 je=be | C2 vrlo=very stroga=strict !
      clauses: 2=main
    story.5:
      say: M kako=how>what | Vb se=REFLEXIVE | V@verb-after-clitics zove=call-name:zvati_se>name | S vaša=your:vaš+POLITE sestra=younger-sister:sestra ?
    story.6:
      say: V zove=call-name:zvati_se+she>name | Vc se=REFLEXIVE | C Mia=mia .
    story.7:
      say: S ja=i | V sam=be | C njezina=her vrlo=very stroga=strict šefica=boss:šefica .
  questions:
    - Gdje je ured? | Blizu mosta. | Blizu knjižnice. | Blizu hotela.
    - Tko je žena u vlaku? | Mijina šefica. | Mijina liječnica. | Mijina susjeda.

in-town:
  title: U gradu
  patterns:
    going-and-coming:
      name: Kamo i odakle
      shape:
        - S V u P
        - S V na P
        - S V iz P
      notes: destination-case(ACCUSATIVE) source-case(GENITIVE)
      forms:
        - tržnica → na tržnicu
        - Pariz → u Pariz, iz Pariza
        - ured → od ureda, do ureda
    giving-instructions:
      name: Davanje uputa
      shape:
        - V O
        - ne V O
      notes: command-form form-matches-listener negative-command-with(ne)
      forms:
        - otvoriti → otvori, otvorite
        - pogledati → pogledaj, pogledajte
        - ne zaboravi = nemoj zaboraviti
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V ide=go | P na=on>to tržnicu=market+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: (S V P)
      not: na tržnicu > na tržnici / na tržnica @destination-case(ACCUSATIVE) / tržnicu @word-needed(na)
    going-and-coming.2:
      say: S ovaj=this vlak=train | V dolazi=come:dolaziti | P iz=from Pariza=paris+GENITIVE@source-case(GENITIVE) .
      also: (S V P)
      not: Pariza > Pariz / Parizu / Parizom @preposition-takes-case(iz,GENITIVE)
    going-and-coming.3:
      say: V ide=go li=QUESTION | S ovaj=this autobus=bus | P u=to zračnu_luku=airport+ACCUSATIVE@destination-case(ACCUSATIVE) ?
      also:
        - V P S
        - ovaj autobus ide u zračnu luku?
    going-and-coming.4:
      say: T subotom=saturday+INSTRUMENTAL | V idemo=go+we | P na=on>to plažu=beach+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: (T V P)
      not: na plažu > na plaži / na plaža @destination-case(ACCUSATIVE) / u plažu @word-for-this-sense(na,u)
    going-and-coming.5:
      say: P od=from:od kolodvora=station+GENITIVE@source-case(GENITIVE) | Pb do=to:do ureda=office+GENITIVE@preposition-takes-case(do,GENITIVE) | V@focus-last idem_pješice=walk:ići_pješice+i .
      also: (P Pb V)
      not: ureda > ured / uredu / uredom @preposition-takes-case(do,GENITIVE)
    giving-instructions.1:
      say: V otvorite=open+IMPERATIVE+POLITE@command-form | O vrata=door , | X [ molim_vas=please:molim_vas ] .
      also:
        - X , V O / V , X , O
        - O V , X / X , O V
      not: otvorite > otvori @form-matches-listener / otvorim / otvorili @command-form
    giving-instructions.2:
      say: P na=on>at uglu=corner+LOCATIVE | V skrenite=turn+IMPERATIVE+POLITE@command-form | Pb desno=right-direction .
      also: (P V Pb)
      not: skrenite > skreni @form-matches-listener / skrenuli @command-form / se skrenite @word-not-needed(se)
    giving-instructions.3:
      say: V pogledaj=look:pogledati+IMPERATIVE@command-form | O kartu=map+ACCUSATIVE .
      also: O V
      not: pogledaj kartu > pogledajte kartu @form-matches-listener / pogledaj karta / pogledaj karti @object-case(ACCUSATIVE)
    giving-instructions.4:
      say: V ne=not@negative-command-with(ne) zaboravi=forget+IMPERATIVE | O kartu=ticket+ACCUSATIVE !
      also: O V
      not: ne zaboravi > zaboravi ne @negation-before-verb / nisi zaboravi @negative-command-with(ne) / ne zaboravite @form-matches-listener
    giving-instructions.5:
      say: V pričekajte=wait:pričekati+IMPERATIVE+PLURAL@command-form | P ovdje=here , | X [ molim_vas=please:molim_vas ] .
      also: X , (V P) / P V , X / V , X , P
    story.1:
      say: S Mia=mia | V ide=go | P u=to park=park | M s=with Tomovim=tom+POSSESSIVE psom=dog .
    story.2:
      say: V ne=not>forget sjeća=remember+she>forget | Vc se=REFLEXIVE | O puta=way-route kući=house>home | L2 pa=so>and | V2 zove=call:zvati | O2 Toma=tom .
      clauses: 2=main
    story.3:
      say: V ne=not brini=worry+IMPERATIVE | Vc se=REFLEXIVE , | V2 slijedi=follow+IMPERATIVE | O2 psa=dog .
      clauses: 2=main
    story.4:
      say: S pas=dog | V trči=run | P iz=from parka=park | Pb na=on>to tržnicu=market .
    story.5:
      say: P ondje=there | S pas=dog | V sjedi=sit | L2 i=and | V2 gleda=look | O2 veliku=big kost=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V čeka=wait | T deset=ten minuta=minute , | L2 a=and:a | T2 onda=then | V2 kupuje=buy:kupovati | O2 kost=bone .
      clauses: 2=main
    story.7:
      say: T sada=now | Vc se=REFLEXIVE | S pas=dog | V sjeća=remember | O puta=way-route kući=house>home !
  questions:
    - Kamo trči pas? | Na tržnicu. | Na kolodvor. | Na plažu.
    - Što Mia kupuje? | Kost. | Plan grada. | Voznu kartu.

free-time:
  title: Slobodno vrijeme
  patterns:
    being-able:
      name: Što znamo i možemo
      shape:
        - S zna V
        - S može V
      notes: skill-or-possibility(znati,moći) verb-form-after(znati,INFINITIVE)
      forms:
        - plivam → znam plivati
        - mogu, možeš, može, možemo, možete, mogu
    how-often:
      name: Koliko često
      shape:
        - S često V O
        - S V svaki dan
      notes: frequency-before-verb present-for-habit
      forms:
        - ponekad, često, uvijek
        - svaki dan, jednom tjedno
  sentences:
    being-able.1:
      say: V znam=know+i>can@skill-or-possibility(znati,moći) | Vb plivati=swim+INFINITIVE .
      also: Vb V
      not: plivati > plivam / pliva / plivao @verb-form-after(znati,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V zna=know>can@skill-or-possibility(znati,moći) | Vb svirati=play-music+INFINITIVE | O gitaru=guitar+ACCUSATIVE .
      also:
        - (S V) Vb O / S O V Vb / O V Vb S
        - S V O Vb / O S V Vb
      not: svirati > svira / svirao @verb-form-after(znati,INFINITIVE) / igrati @word-for-this-sense(svirati,igrati)
    being-able.3:
      say: V znaš=know+you>can@ability-with(znati) [ li=QUESTION ] | Vb plesati=dance+INFINITIVE ?
    being-able.4:
      say: S moj=my otac=father | V ne=not zna=know>can@ability-with(znati) | Vb pjevati=sing+INFINITIVE .
      also: V S Vb / S Vb V
      not: ne zna pjevati > ne zna pjeva @verb-form-after(znati,INFINITIVE) / nije zna pjevati @negation-with(ne) / ne znati pjevati @verb-agrees
    being-able.5:
      say: V možemo=can+we@skill-or-possibility(znati,moći) | Vb doći=come+INFINITIVE | T sutra=tomorrow .
      also: (T V) Vb / Vb V T
      not: možemo doći > možemo dođemo @verb-form-after(moći,INFINITIVE) / znamo doći @skill-or-possibility(znati,moći) / moći doći @verb-agrees
    how-often.1:
      say: S Leo=leo | T često=often@frequency-before-verb | V putuje=travel .
      also: (S T V)
      not: putuje > putovati / putujem / putuju @verb-agrees
    how-often.2:
      say: V čitam=read+i | T svaki=every@word-agrees-with(svaki,dan) dan=day .
      also: T V
      not: svaki > svaka / svako @noun-gender(dan,MASCULINE) / na svaki @word-not-needed(na)
    how-often.3:
      say: T ponekad=sometimes@frequency-before-verb | V gledamo=watch+we | O stare=old filmove=movie+PLURAL .
      also: (T V O)
    how-often.4:
      say: S [ ona=she ] | P u=in autu=car+LOCATIVE | T uvijek=always@frequency-before-verb | V sluša=listen | O glazbu=music+ACCUSATIVE .
      also:
        - (S P T) V O / S T V (O P) / S O T V P / S V O T P
        - S V T (O P) / S O (T P) V / (S P) V T O
      not: sluša glazbu > sluša na glazbu @verb-takes-direct-object(slušati) / sluša glazba @object-case(ACCUSATIVE) / slušati glazbu @verb-agrees
    how-often.5:
      say: S [ one=they+FEMININE ] | V igraju=play | O tenis=tennis | T@focus-last jednom=once tjedno=week+ADVERBIAL@fixed-expression(jednom_tjedno) .
      also:
        - S (V O T) / T S V O
        - O S (V T) / T S O V
      not: jednom tjedno > jedan tjedno / jednom tjedan / jedno tjedno @fixed-expression(jednom_tjedno)
    story.1:
      say: S Nina=nina | T često=often | V ide=go | P na=on>to rijeku=river , | L2 ali=but | V2 ne=not zna=know+she>can | V2b plivati=swim .
      clauses: 2=main
    story.2:
      say: S gospodin_Silva=mr-silva | P ondje=there | V pliva=swim | T svako=every jutro=morning .
    story.3:
      say: V možete=can+you+POLITE li=QUESTION | Oc me=i+ACCUSATIVE | Vb naučiti=teach ?
    story.4:
      say: X da=yes , | L ali=but | S i=and>also ja=i | V trebam=need | O pomoć=help-noun – | V2 ne=not znam=know+i>can | V2b slati=send:slati | O2 fotografije=photo .
      clauses: 2=main
    story.5:
      say: T svake=every subote=saturday | V vježbaju=practice-verb+they | M zajedno=together .
    story.6:
      say: T sada=now | S Nina=nina | V zna=know>can | Vb plivati=swim .
    story.7:
      say: L a=and:a | S gospodin_Silva=mr-silva | T svaki=every dan=day | V šalje=send:slati | O dvadeset=twenty fotografija=photo svoje=own:svoj>his mačke=cat !
  questions:
    - Koliko često Nina i gospodin Silva vježbaju zajedno? | Svake subote. | Svako jutro. | Svake nedjelje.
    - Što je na fotografijama gospodina Silve? | Njegova mačka. | Njegov vrt. | Rijeka.
