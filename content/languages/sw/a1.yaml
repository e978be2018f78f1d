first-sentences:
  title: Sentensi za kwanza
  patterns:
    who-does-what:
      name: Nani anafanya nini
      shape: S V O
      notes: verb-agrees subject-in-verb object-after-verb
      forms:
        - mimi → ninanunua
        - wewe → unanunua
        - yeye → ananunua
        - sisi → tunanunua
        - ninyi → mnanunua
        - wao → wananunua
    who-someone-is:
      name: Kusema mtu ni nani
      shape: S ni C
      notes: be-for-identity(ni) word-never-changes(ni)
  sentences:
    who-does-what.1:
      say: S Mia=mia | V anakunywa=drink@verb-agrees | O chai=tea .
      not: anakunywa > ninakunywa / wanakunywa / kunywa @verb-agrees
    who-does-what.2:
      say: S [ mimi=i ] | V ninazungumza=speak+i@subject-in-verb | O Kiingereza=english .
      not: ninazungumza > kuzungumza / mnazungumza / tunazungumza @verb-agrees
    who-does-what.3:
      say: S [ sisi=we ] | V tunahitaji=need+we@subject-in-verb | O teksi=taxi .
      not: tunahitaji > kuhitaji / anahitaji / wanahitaji @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V ananunua=buy@verb-agrees | O mkate=bread .
      not: ananunua > ninanunua / wananunua / kununua @verb-agrees
    who-does-what.5:
      say: S watoto=child+PLURAL | V wanakula=eat@verb-agrees | O matufaha=apple+PLURAL .
      not: wanakula > anakula / ninakula / yanakula @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V ni=be@be-for-identity(ni) | C daktari=doctor .
      not: ni daktari > daktari ni @complement-after-verb / kuwa daktari / yuko daktari @be-for-identity(ni)
    who-someone-is.2:
      say: S mimi=i | V ni=be@word-never-changes(ni) | C mwanafunzi=student .
      also: S C ~V
      not: ni mwanafunzi > mwanafunzi ni @complement-after-verb / kuwa mwanafunzi / niko mwanafunzi @be-for-identity(ni)
    who-someone-is.3:
      say: S [ yeye=he ] | V ni=be@be-for-identity(ni) | C mwalimu=teacher .
      not: ni mwalimu > mwalimu ni @complement-after-verb / ani mwalimu @word-never-changes(ni) / yuko mwalimu @be-for-identity(ni)
    who-someone-is.4:
      say: S sisi=we | V ni=be@word-never-changes(ni) | C majirani=neighbor+PLURAL@plural-form .
      also: S C ~V
      not: ni majirani > majirani ni @complement-after-verb / tuni majirani @word-never-changes(ni) / kuwa majirani @be-for-identity(ni)
    who-someone-is.5:
      say: S wewe=you | V ni=be@be-for-identity(ni) | C msanii=artist !
      also: S C ~V
    story.1:
      say: S Tom=tom na=and Mia=mia | V ni=be | C majirani=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V anapika=cook | O samaki=fish .
    story.3:
      say: S Mia=mia | V anafungua=open | O dirisha=window .
    story.4:
      say: S paka=cat | V anaiba=steal | O samaki=fish !
    story.5:
      say: S Tom=tom na=and Mia=mia | V wanacheka=laugh .
    story.6:
      say: V wanakula=eat+they | O mkate=bread .
    story.7:
      say: T sasa=now | S wao=they | V ni=be | C marafiki=friend+PLURAL .
  questions:
    - Nani anafungua dirisha? | Mia. | Tom. | Paka.
    - Tom na Mia wanakula nini? | Mkate. | Samaki. | Matufaha.

daily-life:
  title: Maisha ya kila siku
  patterns:
    saying-when:
      name: Kutaja wakati
      shape:
        - S V O T
        - T S V O
      notes: time-after-verb time-first
      forms:
        - leo → anakimbia
        - kila siku → hukimbia
        - 7:00 → saa moja
        - 9:00 → saa tatu
    saying-where:
      name: Kutaja mahali
      shape: S V P
      notes: place-after-verb place-marker(-ni) be-for-state(-ko)
      forms:
        - nyumba → nyumbani
        - mimi → niko
        - yeye → yuko
        - sisi → tuko
        - funguo → ziko
  sentences:
    saying-when.1:
      say: S Nina=nina | V hukimbia=run+HABITUAL@present-for-habit | T asubuhi=morning .
      also: (S T) V
      not: hukimbia asubuhi > hukimbia kwenye asubuhi @word-not-needed(kwenye) / ahukimbia asubuhi @word-never-changes(hukimbia) / kukimbia asubuhi @form-needed(HABITUAL)
    saying-when.2:
      say: V ninafanya_kazi=work+i | T leo=today .
      also: T V
      not: leo > katika leo @word-not-needed(katika) / kwenye leo @word-not-needed(kwenye) / juu_ya leo @word-not-needed(juu_ya)
      notes: subject-in-verb
    saying-when.3:
      say: S benki=bank | V hufunguliwa=open+PASSIVE+HABITUAL | T saa=oclock@word-before-word(saa,tatu) tatu=three>nine .
      also: (S T) V
      not: saa tatu > tatu saa @word-before-word(saa,tatu) / tatu @word-needed(saa) / juu_ya saa tatu @word-not-needed(juu_ya)
    saying-when.4:
      say: S sisi=we | V hucheza=play+HABITUAL@present-for-habit | O soka=soccer | T [ kila=every ] Jumapili=sunday .
      also: (S T) V O
      not: kila Jumapili > Jumapili kila @word-before-noun(kila) / juu_ya Jumapili @word-not-needed(juu_ya) / kila ya Jumapili @word-not-needed(ya)
    saying-when.5:
      say: S [ yeye=he ] | V huandika=write+HABITUAL@present-for-habit | T usiku=night .
      also: (S T) V
    saying-where.1:
      say: S Sara=sara | V anafanya_kazi=work | P hospitalini=hospital+at@place-marker(-ni) .
      not: hospitalini > katika hospitalini @word-not-needed(katika) / kwenye hospitalini @word-not-needed(kwenye) / kwa hospitalini @word-not-needed(kwa)
    saying-where.2:
      say: V ninaishi=live+i | P karibu=near na=near+PART@fixed-pair(karibu,na) mto=river .
      not: karibu na mto > mto karibu na @word-before-noun(karibu_na) / karibu mto @word-needed(na) / na karibu mto @word-before-word(karibu,na)
    saying-where.3:
      say: S funguo=key+PLURAL | V ziko=be@be-for-state(-ko) | P mezani=table+on@place-marker(-ni) .
      not: ziko > ni @be-for-state(-ko) / yuko / kiko @noun-class-agrees(funguo)
    saying-where.4:
      say: S paka=cat | V analala=sleep | P chini=under@position-noun(chini) ya=of kitanda=bed .
      also: P (S V)
      not: chini ya kitanda > chini kitanda @word-needed(ya) / kitanda chini ya @word-before-noun(chini_ya) / chini cha kitanda @fixed-pair(chini,ya)
    saying-where.5:
      say: S [ sisi=we ] | V tuko=be+we@be-for-state(-ko) | P nyumbani=home .
      not: tuko > ni @be-for-state(-ko) / yuko / wako @verb-agrees
    story.1:
      say: S Omar=omar | V anafanya_kazi=work | P shuleni=school+at .
    story.2:
      say: T leo=today | V anachelewa=late>late-adv+he | Vb kuamka=wake-up .
    story.3:
      say: V anakula=eat+he | O kifungua_kinywa=breakfast | P kwenye=at basi=bus .
    story.4:
      say: T saa=oclock mbili=two>eight | V yuko=be+he | P darasani=classroom+in .
    story.5:
      say: L lakini=but | S watoto=child+PLURAL | V hawapo=be+not+there .
    story.6:
      say: S Sara=sara | V anapiga_simu=call | T saa=oclock tatu=three>nine .
    story.7:
      say: X Omar=omar , | S leo=today | V ni=be | C sikukuu=holiday !
  questions:
    - Omar anakula kifungua kinywa wapi? | Kwenye basi. | Nyumbani. | Shuleni.
    - Sara anapiga simu wakati gani? | Saa tatu. | Saa mbili. | Usiku.

yes-and-no:
  title: Ndiyo na hapana
  patterns:
    saying-no:
      name: Kukanusha
      shape:
        - S ha+V O
        - S si C
      notes: negative-in-verb negation-with(si)
      forms:
        - ninakula → sili
        - unakula → huli
        - anakunywa → hanywi
        - tunaelewa → hatuelewi
        - ni → si
    yes-no-questions:
      name: Maswali ya ndiyo au hapana
      shape: je , S V O ?
      notes: question-with(je) question-by-intonation
  sentences:
    saying-no.1:
      say: S [ mimi=i ] | V sili=eat+not+i@negative-in-verb | O nyama=meat .
      also: O S V
      not: sili > hapana ninakula @negative-in-verb / sila @form-of-word(kula,sili) / hali @verb-agrees
    saying-no.2:
      say: S Mia=mia | V hanywi=drink+not@negative-in-verb | O kahawa=coffee .
      also: O , S V
      not: hanywi > hanywa / hanakunywa @form-of-word(kunywa,hanywi) / hawanywi @verb-agrees
    saying-no.3:
      say: X samahani=sorry , | V sielewi=understand+not+i@negative-in-verb .
      also: V , X
      not: sielewi > sielewa / sinaelewa / hanielewa @form-of-word(kuelewa,sielewi)
    saying-no.4:
      say: S sisi=we | V si=be+not@negation-with(si) | C watalii=tourist+PLURAL .
      not: si > hapana ni / hatuni @negation-with(si) / ni si @word-not-needed(ni)
    saying-no.5:
      say: S simu=phone | V haiko=be+not@negative-in-verb | P kwenye=in:kwenye mkoba=bag .
      also: P S V
    yes-no-questions.1:
      say: X [ je=QUESTION@question-with(je) ] , | V unazungumza=speak+you | O Kiingereza=english ?
      not: unazungumza > kuzungumza @verb-agrees / inazungumza / mnazungumza @form-matches-listener
    yes-no-questions.2:
      say: X [ je=QUESTION@question-with(je) ] , | V unahitaji=need+you | O msaada=help-noun ?
      not: je unahitaji > unahitaji je @question-particle-first(je) / gani unahitaji @question-with(je) / je , kuhitaji @verb-agrees
    yes-no-questions.3:
      say: X [ je=QUESTION@question-with(je) ] , | S treni=train | V inasimama=stop | P hapa=here ?
      also:
        - X , P S V
        - X , S P V
      not: je treni inasimama > nini treni inasimama @question-with(je) / je , treni anasimama / je , treni linasimama @noun-class-agrees(treni)
    yes-no-questions.4:
      say: X [ je=QUESTION@question-with(je) ] , | S Leo=leo | V yuko=be | P hotelini=hotel+at ?
      not: je Leo yuko > gani Leo yuko @question-with(je) / je , Leo ni @be-for-state(-ko) / je , Leo kuwa @be-for-state(-ko)
    yes-no-questions.5:
      say: X [ je=QUESTION@question-with(je) ] , | V wanajua=know+they | O anwani=address ?
      also: X , O V
    story.1:
      say: S paka=cat | V hali=eat+not , | L2 na=and | S2 Bwana_Silva=mr-silva | V2 anampigia_simu=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: X je=QUESTION , | S paka=cat | V anahitaji=need | O dawa=medicine ?
    story.3:
      say: X samahani=sorry , | V sijui=know+not+i .
    story.4:
      say: T jioni=evening , | S Sara=sara | V anawaona=see | O Tom=tom na=and paka=cat | P bustanini=garden+in .
    story.5:
      say: X Tom=tom , | V unamlisha=feed+you | O paka=cat ?
    story.6:
      say: X ndiyo=yes , | L na=and | S Mia=mia pia=also | V anamlisha=feed | O paka=cat .
    story.7:
      say: X Bwana_Silva=mr-silva , | S paka=cat | V hahitaji=need+not | O daktari=doctor !
  questions:
    - Sara anamwona paka wapi? | Bustanini. | Chini ya kitanda. | Karibu na mto.
    - Nani anamlisha paka? | Tom na Mia. | Sara na Omar. | Leo na Nina.

family:
  title: Familia
  patterns:
    having-something:
      name: Kusema ulicho nacho
      shape: S ana O
      notes: have-with(kuwa_na) verb-agrees
      forms:
        - mimi → nina, sina
        - wewe → una, huna
        - yeye → ana, hana
        - sisi → tuna, hatuna
        - wao → wana, hawana
    whose-it-is:
      name: Kusema kitu ni cha nani
      shape:
        - S ni C -angu
        - S ni C -a …
      notes: owner-after-thing possessive-agrees possession-with(-a)
      forms:
        - familia → familia yangu
        - mwavuli → mwavuli wako
        - kitabu → kitabu chake
        - mume → mume wa Sara
  sentences:
    having-something.1:
      say: S Tom=tom | V ana=have@have-with(kuwa_na) | O mbwa=dog .
      not: ana > wana / ina / kuwa_na @verb-agrees
    having-something.2:
      say: S [ mimi=i ] | V nina=have+i@have-with(kuwa_na) | O kaka=older-brother .
      not: nina > ana / ina / kuwa_na @verb-agrees
    having-something.3:
      say: X [ je=QUESTION ] , | V una=have+you@have-with(kuwa_na) | O watoto=child+PLURAL ?
    having-something.4:
      say: S [ wao=they ] | V wana=have+they@have-with(kuwa_na) | O binti=daughter .
      not: wana > ana / zina / tuna @verb-agrees
    having-something.5:
      say: S [ sisi=we ] | V hatuna=have+not+we@absence-with(hatuna) | O gari=car .
      also: O S V
      not: hatuna > hapana tuna @negative-in-verb / hatuni @absence-with(hatuna) / hana @verb-agrees
    whose-it-is.1:
      say: S hii=this | V ni=be | C familia=family yangu=my@possessive-agrees .
      also:
        - C V S
        - familia hii ni yangu.
        - hii familia ni yangu.
      not: familia yangu > yangu familia @owner-after-thing / familia changu / familia langu @possessive-agrees
    whose-it-is.2:
      say: S Omar=omar | V ni=be | C mume=husband wa=of@possession-with(wa) Sara=sara .
      also: C V S
      not: mume wa Sara > Sara wa mume @owner-after-thing / mume Sara @word-needed(wa) / mume cha Sara @word-agrees-with(wa,mume)
    whose-it-is.3:
      say: X [ je=QUESTION ] , | S huu=this | V ni=be | C mwavuli=umbrella wako=your@possessive-agrees ?
      also:
        - X , C V S
        - je, mwavuli huu ni wako?
        - je, huu mwavuli ni wako?
        - je, ni mwavuli wako huu?
        - je, huu ni mwavuli wako wewe?
      not: wako > yako / lako / wewe @possessive-agrees
    whose-it-is.4:
      say: S mama=mother yake=her@owner-after-thing | V ni=be | C muuguzi=nurse .
    whose-it-is.5:
      say: S wazazi=parent+PLURAL wetu=our@possessive-agrees | V wana=have | O shamba=farm .
      not: wazazi wetu > wetu wazazi @owner-after-thing / wazazi letu / wazazi vyetu @possessive-agrees
    story.1:
      say: S Mia=mia | V anakuta=find:kukuta | O picha=photo | P katika=in kitabu=book cha=of Bwana_Silva=mr-silva .
    story.2:
      say: P katika=in picha=photo , | S kijana=young+man mmoja=one | V yuko=be | Pb juu_ya=on pikipiki=motorcycle .
    story.3:
      say: S huyu=this | V ni=be | C mwanao=son+your ?
    story.4:
      say: X hapana=no , | S huyo=that:huyo | V ni=be | C mimi=i !
    story.5:
      say: S pikipiki=motorcycle | V iko=be | P katika=in gereji=garage yangu=my , | L2 na=and | V2 nina=have+i | O2 ufunguo=key .
      clauses: 2=main
    story.6:
      say: V una=have+you | O muda=time | T leo=today ?
    story.7:
      say: T alasiri=afternoon , | S majirani=neighbor+PLURAL | V wanawaona=see | O Mia=mia na=and Bwana_Silva=mr-silva | P juu_ya=on pikipiki=motorcycle !
  questions:
    - Mia anakuta picha wapi? | Katika kitabu. | Katika mkoba. | Katika gereji.
    - Mwanamume aliye katika picha ni nani? | Bwana Silva. | Mwana wa Bwana Silva. | Mume wa Sara.

at-home:
  title: Nyumbani
  patterns:
    describing-things:
      name: Kueleza kitu kilivyo
      shape: S ni C
      notes: complement-after-verb adjective-agrees
      forms:
        - mtoto → mdogo
        - jiko → dogo
        - chumba → kidogo
        - nyumba → ndogo
    what-is-there:
      name: Kusema kilichopo mahali
      shape:
        - kuna S P
        - P kuna S
      notes: existence-with(kuna) absence-with(hakuna) existing-thing-after-verb
  sentences:
    describing-things.1:
      say: S jiko=kitchen | V ni=be | C dogo=small@adjective-agrees .
      not: dogo > mdogo / wadogo / vidogo @noun-class-agrees(jiko)
    describing-things.2:
      say: S maji=water | V ni=be | C baridi=cold@word-never-changes(baridi) .
      not: ni baridi > ni mabaridi / ni mbaridi @word-never-changes(baridi) / baridi ni @complement-after-verb
    describing-things.3:
      say: S nyumba=house yako=your | V ni=be | C nzuri=beautiful@adjective-agrees !
      also: nyumba yako nzuri!
      not: nzuri > mzuri / kizuri / zuri @noun-class-agrees(nyumba)
    describing-things.4:
      say: X [ je=QUESTION ] , | S taulo=towel | V ni=be | C safi=clean@word-never-changes(safi) ?
    describing-things.5:
      say: S [ mimi=i ] | V nimechoka=tired+i+PERFECT@lasting-state(-me-) | M sana=very .
      also: V M S
      not: nimechoka sana > sana nimechoka @word-before-word(nimechoka,sana) / ni nimechoka sana @word-not-needed(ni) / amechoka sana @verb-agrees
    what-is-there.1:
      say: V@verb-before-new-subject kuna=exist@existence-with(kuna) | S@existing-thing-after-verb mti=tree | P bustanini=garden+in .
      also: P V S
      not: kuna mti > mti kuna @existing-thing-after-verb / kuwa mti @existence-with(kuna) / kuna ni mti @word-not-needed(ni)
    what-is-there.2:
      say: V@verb-before-new-subject kuna=exist@existence-with(kuna) | S@existing-thing-after-verb vikombe=cup+PLURAL | P kwenye=on:kwenye rafu=shelf .
      also: P V S
      not: kuna vikombe > vikombe kuna @existing-thing-after-verb / vikuna vikombe @word-never-changes(kuna) / kuwa vikombe @existence-with(kuna)
    what-is-there.3:
      say: X [ je=QUESTION ] , | V@verb-before-new-subject kuna=exist@existence-with(kuna) | S@existing-thing-after-verb bomba_la_mvua=shower | P bafuni=bathroom+in ?
      also: X , P V S
    what-is-there.4:
      say: V@verb-before-new-subject hakuna=exist+none@absence-with(hakuna) | S@existing-thing-after-verb maziwa=milk | P kwenye=in:kwenye friji=fridge .
      also: (P (V S) / S V P)
      not: hakuna > hapana kuna / sikuna / hakuni @absence-with(hakuna)
    what-is-there.5:
      say: V@verb-before-new-subject kuna=exist@existence-with(kuna) | S@existing-thing-after-verb panya=mouse | P chumbani=room+in mwangu=my !
      also: P V S
    story.1:
      say: S fleti=apartment ya=of Mia=mia | V ni=be | C nzuri=nice , | L2 lakini=but | V2 hakuna=exist+none | S2@existing-thing-after-verb viti=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: S leo=today | V ni=be | C siku_yake_ya_kuzaliwa=birthday+her , | L2 na=and | V2 yuko=be+she | C2 peke_yake=alone .
      clauses: 2=main
    story.3:
      say: T jioni=evening | V anasikia=hear+she | O kelele=noise .
    story.4:
      say: V@verb-before-new-subject kuna=exist | S@existing-thing-after-verb watu=people | P mlangoni=door+at !
    story.5:
      say: V ni=be | C majirani=neighbor+PLURAL zake=her .
    story.6:
      say: S Tom=tom | V analeta=bring | O keki=cake , | L2 na=and | S2 kila_mtu=everyone | V2 analeta=bring | O2 kiti=chair .
      clauses: 2=main
    story.7:
      say: T sasa=now | S fleti=apartment | V imejaa=full , | L2 na=and | S2 Mia=mia | V2 amefurahi=happy:kufurahi .
      clauses: 2=main
  questions:
    - Nani yuko mlangoni? | Majirani wa Mia. | Wazazi wa Mia. | Kaka yake Mia.
    - Kila mtu analeta nini? | Kiti. | Kikombe. | Kitabu.

food:
  title: Chakula
  patterns:
    liking-things:
      name: Kusema unachopenda
      shape: S V O
      notes: like-with(kupenda) verb-agrees
      forms:
        - ninapenda → sipendi
        - anapenda → hapendi
    wanting-and-ordering:
      name: Kutaka na kuagiza
      shape:
        - S V O
        - naomba O , tafadhali
      notes: want-with(kutaka) request-with(naomba)
      forms:
        - ninataka → sitaki
        - mimi → naomba
        - sisi → tunaomba
  sentences:
    liking-things.1:
      say: S [ mimi=i ] | V ninapenda=like+i@like-with(kupenda) | O chokoleti=chocolate .
      not: ninapenda > inapenda @like-with(kupenda) / kupenda / anapenda @verb-agrees
    liking-things.2:
      say: X [ je=QUESTION ] , | V unapenda=like+you@like-with(kupenda) | O jibini=cheese ?
    liking-things.3:
      say: S binti=daughter yangu=my | V hapendi=like+not@negative-in-verb | O mboga=vegetable .
      also: O , S V
      not: hapendi > hapenda @form-of-word(kupenda,hapendi) / sipendi / hawapendi @verb-agrees
    liking-things.4:
      say: V tunapenda=like+we@like-with(kupenda) | O mgahawa=restaurant huu=this .
      also:
        - tunapenda huu mgahawa.
        - O V
      not: huu > hii / huyu / hili @noun-class-agrees(mgahawa)
    liking-things.5:
      say: S watoto=child+PLURAL | V wanapenda=love@like-with(kupenda) [ sana=very ] | O aiskrimu=ice-cream .
      also: watoto wanapenda aiskrimu sana.
      not: wanapenda > inapenda @like-with(kupenda) / anapenda / kupenda @verb-agrees
    wanting-and-ordering.1:
      say: S [ mimi=i ] | V ninataka=want+i@want-with(kutaka) | O sandwichi=sandwich .
      not: ninataka > kutaka / anataka / inataka @verb-agrees
    wanting-and-ordering.2:
      say: X [ je=QUESTION ] , | V unataka=want+you@want-with(kutaka) | O sukari=sugar ?
    wanting-and-ordering.3:
      say: S [ yeye=she ] | V hataki=want+not+she@negative-in-verb | O wali=rice .
      also: O S V
      not: hataki > hataka / hanataka @form-of-word(kutaka,hataki) / sitaki @verb-agrees
    wanting-and-ordering.4:
      say: V naomba=ask-for+i>want+i@request-with(naomba) | O saladi=salad , | X [ tafadhali=please ] .
      also:
        - X , V O
        - V , X , O
      not: naomba > kuomba / inaomba @verb-agrees / naomba kwa @verb-takes-direct-object(kuomba)
    wanting-and-ordering.5:
      say: V tunaomba=ask-for+we>want+we@request-with(tunaomba) | O juisi=juice , | X [ tafadhali=please ] .
      also:
        - X , V O
        - V , X , O
      not: tunaomba > kuomba / wanaomba @verb-agrees / tunaomba kwa @verb-takes-direct-object(kuomba)
    story.1:
      say: S Sara=sara | V ana=have>be | O njaa=hunger>hungry | L2 na=and | V2 anataka=want | O2 supu=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V anapika=cook , | L2 lakini=but | S2 supu=soup yake=his | V2 ina=have>be | O2 chumvi=salt>salty nyingi=much>very .
      clauses: 2=main
    story.3:
      say: V unaipenda=like+you | O supu=soup yangu=my ?
    story.4:
      say: V ninapenda=like+i | O bakuli=bowl .
    story.5:
      say: S Omar=omar | V anaonja=taste-verb | O supu=soup | L2 na=and | V2 kupiga_simu=call | P2 mgahawani=restaurant+to .
      clauses: 2=main
    story.6:
      say: V tunaomba=ask-for+we>want+we | O piza=pizza , | X tafadhali=please .
    story.7:
      say: S mhudumu=waiter | T tayari=already | V anajua=know | O anwani=address yao=their .
  questions:
    - Sara anapenda nini? | Bakuli. | Supu. | Mkate.
    - Omar anaagiza nini? | Piza. | Saladi. | Wali.

shopping:
  title: Ununuzi
  patterns:
    what-kind:
      name: Kueleza aina ya kitu
      shape: S V O
      notes: adjective-after-noun adjective-agrees
      forms:
        - shati → shati jipya
        - kiatu → kiatu kipya
        - viatu → viatu vipya
        - nyumba → nyumba mpya
    counting-and-amounts:
      name: Idadi na kiasi
      shape: S V O
      notes: word-after-noun(-tatu) adjective-agrees word-never-changes(sita)
      forms:
        - -wili → chupa mbili, watoto wawili
        - -tatu → nyanya tatu, mayai matatu
        - -ingi → pesa nyingi, maduka mengi
  sentences:
    what-kind.1:
      say: V ninataka=want+i | O shati=shirt jeupe=white@adjective-after-noun .
      not: shati jeupe > jeupe shati @adjective-after-noun / shati mweupe / shati cheupe @noun-class-agrees(shati)
    what-kind.2:
      say: S Nina=nina | V anahitaji=need | O viatu=shoe+PLURAL vipya=new@adjective-agrees .
      not: viatu vipya > vipya viatu @adjective-after-noun / viatu kipya / viatu mpya @noun-class-agrees(viatu)
    what-kind.3:
      say: X [ je=QUESTION ] , | V una=have+you | O sanduku=box kubwa=big@adjective-after-noun ?
    what-kind.4:
      say: V anapenda=like+she | O gauni=dress jekundu=red@adjective-agrees .
      not: gauni jekundu > jekundu gauni @adjective-after-noun / gauni mwekundu / gauni chekundu @noun-class-agrees(gauni)
    what-kind.5:
      say: S hiyo=that:hiyo | V ni=be | C bei=price nzuri=good@adjective-after-noun .
      also:
        - bei hiyo ni nzuri.
        - hiyo bei ni nzuri.
        - ni bei nzuri.
        - V C S
      not: bei nzuri > nzuri bei @adjective-after-noun / bei mzuri / bei kizuri @noun-class-agrees(bei)
    counting-and-amounts.1:
      say: S Tom=tom | V ananunua=buy | O nyanya=tomato tatu=three@word-after-noun(tatu) .
      not: nyanya tatu > tatu nyanya @word-after-noun(tatu) / nyanya vitatu / nyanya mitatu @noun-class-agrees(nyanya)
    counting-and-amounts.2:
      say: V tunahitaji=need+we | O mayai=egg+PLURAL sita=six@word-never-changes(sita) .
      not: mayai sita > sita mayai @word-after-noun(sita) / mayai masita @word-never-changes(sita) / yai sita @plural-form
    counting-and-amounts.3:
      say: V naomba=ask-for+i>want+i | O chupa=bottle mbili=two@word-after-noun(mbili) za=of maji=water .
      also:
        - naomba maji chupa mbili.
        - naomba chupa za maji mbili.
      not: chupa mbili > mbili chupa @word-after-noun(mbili) / chupa wawili / chupa miwili @noun-class-agrees(chupa)
    counting-and-amounts.4:
      say: V@verb-before-new-subject kuna=exist | S@existing-thing-after-verb maduka=store+PLURAL mengi=many@word-agrees-with(mengi,maduka) | P [ katika=in ] mtaa=street huu=this .
      also:
        - P V S
        - kuna maduka mengi katika huu mtaa.
        - katika huu mtaa kuna maduka mengi.
      not: maduka mengi > mengi maduka @word-after-noun(mengi) / maduka nyingi / maduka wengi @noun-class-agrees(maduka)
    counting-and-amounts.5:
      say: V nina=have+i | O pesa=money kidogo=a-little@word-after-noun(kidogo) .
    story.1:
      say: S Leo=leo | V anataka=want | O koti=coat jipya=new .
    story.2:
      say: S yeye=he na=and Mia=mia | V wako=be | P katika=in duka=store la=of bei=price ghali=expensive .
    story.3:
      say: S Leo=leo | V anajaribu=try-on | O makoti=coat+PLURAL matano=five meusi=black na=and manne=four ya_buluu=blue .
    story.4:
      say: V hapendi=like+not+he | O makoti=coat+PLURAL haya=this .
    story.5:
      say: T kisha=then | V anaona=see+he | O koti=coat la_kahawia=brown | P juu_ya=on kiti=chair .
    story.6:
      say: V ninataka=want+i | O koti=coat hili=this zuri=beautiful !
    story.7:
      say: X Leo=leo , | S hilo=that:hiyo | V ni=be | C koti=coat lako=your la_zamani=old .
  questions:
    - Leo anajaribu makoti mangapi meusi? | Matano. | Manne. | Mawili.
    - Leo anapenda koti gani? | Koti lake la zamani. | Koti la buluu. | Koti la Mia.

getting-to-know-you:
  title: Kufahamiana
  patterns:
    asking-what-who:
      name: Kuuliza nini na nani
      shape:
        - S V nini ?
        - S ni nani ?
        - nani V O ?
      notes: question-word-in-place
    asking-where-when:
      name: Kuuliza wapi na lini
      shape:
        - S V wapi ?
        - S V lini ?
      notes: question-word-in-place be-for-state(-ko)
  sentences:
    asking-what-who.1:
      say: S [ wewe=you ] | V unasoma=study+you | O nini=what@question-word-in-place ?
      also: V O S
      not: unasoma nini > unasoma ni nini @word-not-needed(ni) / unasoma gani @word-for-this-sense(nini,gani) / kusoma nini @verb-agrees
    asking-what-who.2:
      say: S jina=name lako=your | V [ ni=be ] | C nani=who>what@word-for-this-sense(nani,nini) ?
      also: nani jina lako?
      not: lako ni nani > lako ni gani @word-for-this-sense(nani,gani) / yako ni nani / wako ni nani @possessive-agrees
    asking-what-who.3:
      say: S mwanamke=woman yule=that mrefu=tall | V [ ni=be ] | C nani=who@question-word-in-place ?
      also:
        - V C S
        - yule mwanamke mrefu ni nani?
        - mwanamke mrefu yule ni nani?
        - ni nani yule mwanamke mrefu?
        - ni nani mwanamke mrefu yule?
    asking-what-who.4:
      say: S neno=word hili=this | V linamaanisha=mean | O nini=what@question-word-in-place ?
      also:
        - hili neno linamaanisha nini?
        - V O S
        - linamaanisha nini hili neno?
      not: linamaanisha nini > nini linamaanisha @question-word-in-place / linamaanisha gani @word-for-this-sense(nini,gani) / kinamaanisha nini @noun-class-agrees(neno)
    asking-what-who.5:
      say: S nani=who | V ana=have | O swali=question ?
    asking-where-when.1:
      say: S [ wewe=you ] | V unaishi=live+you | P wapi=where@question-word-in-place ?
      also: V P S
      not: unaishi wapi > unaishi ambapo @word-for-this-sense(wapi,ambapo) / unaishi katika wapi @word-not-needed(katika) / kuishi wapi @verb-agrees
    asking-where-when.2:
      say: S sherehe=party | V inaanza=start | T lini=when@question-word-in-place ?
      also: (T S V / V T S)
      not: inaanza lini > inaanza wakati @word-for-this-sense(lini,wakati) / inaanza kwenye lini @word-not-needed(kwenye) / linaanza lini @noun-class-agrees(sherehe)
    asking-where-when.3:
      say: S choo=restroom | V kiko=be | P wapi=where@question-word-in-place ?
      also: V P S
      not: kiko wapi > kiko katika wapi @word-not-needed(katika) / yuko wapi / liko wapi @noun-class-agrees(choo)
    asking-where-when.4:
      say: S maktaba=library | V inafungwa=close+PASSIVE | T saa=hour>when ngapi=how-many>when@word-after-noun(ngapi) ?
      also: (T S V / V T S)
    asking-where-when.5:
      say: S wageni=guest+PLURAL wetu=our | V wako=be | P wapi=where@question-word-in-place ?
      also: V P S
      not: wako wapi > wapi wako @question-word-in-place / yuko wapi / ziko wapi @verb-agrees
    story.1:
      say: S Leo=leo | V anaongea=talk | M na=with mwanamke=woman mmoja=one | P kwenye=at treni=train .
    story.2:
      say: V unafanya_kazi=work+you | P wapi=where ?
    story.3:
      say: V ninafanya_kazi=work+i | P katika=in ofisi=office karibu_na=near daraja=bridge la_zamani=old .
    story.4:
      say: S dada=younger-sister yangu=my mdogo=younger-sister+PART pia=also | V anafanya_kazi=work | P huko=there , | L2 na=and | S2 bosi=boss wake=her | V2 ni=be | C2 mkali=strict sana=very !
      clauses: 2=main
    story.5:
      say: S jina=name la=of dada=younger-sister yako=your mdogo=younger-sister+PART | V ni=be | C nani=who>what ?
    story.6:
      say: S jina=name lake=her | V ni=be | C Mia=mia .
    story.7:
      say: S mimi=i | V ndiye=be+EMPHASIS | C bosi=boss wake=her mkali=strict sana=very .
  questions:
    - Ofisi iko wapi? | Karibu na daraja. | Karibu na maktaba. | Karibu na hoteli.
    - Mwanamke aliye kwenye treni ni nani? | Bosi wa Mia. | Daktari wa Mia. | Jirani wa Mia.

in-town:
  title: Mjini
  patterns:
    going-and-coming:
      name: Kwenda na kutoka mahali
      shape:
        - S V P
        - S V kutoka P hadi Pb
      notes: place-after-verb destination-marker(-ni) source-marker(kutoka)
      forms:
        - soko → sokoni
        - ofisi → ofisini
        - Paris → Paris
    giving-instructions:
      name: Kutoa maagizo
      shape:
        - V O , tafadhali
        - usi+V O
      notes: command-form negative-command-with(usi-)
      forms:
        - kufungua → fungua, fungueni
        - kusubiri → subiri, subirini
        - fungua → usifungue
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V anaenda=go | P sokoni=market+to@destination-marker(-ni) .
      not: sokoni > soko @destination-marker(-ni) / kwa sokoni @word-not-needed(kwa) / katika sokoni @word-not-needed(katika)
      also: Tom anaenda katika soko.
    going-and-coming.2:
      say: S treni=train hii=this | V inatoka=come:kutoka+from@source-marker(kutoka) | P Paris=paris .
      also: hii treni inatoka Paris.
      not: Paris > Parisni @word-never-changes(Paris) / ya Paris @word-not-needed(ya) / na Paris @word-not-needed(na)
    going-and-coming.3:
      say: X [ je=QUESTION ] , | S basi=bus hili=this | V linaenda=go | P uwanja_wa_ndege=airport ?
      also: je, hili basi linaenda uwanja wa ndege?
    going-and-coming.4:
      say: S sisi=we | V huenda=go+HABITUAL | P ufukweni=beach+to@destination-marker(-ni) | T [ kila=every ] Jumamosi=saturday .
      also: (S T) V P
      not: ufukweni > ufukwe @destination-marker(-ni) / kwa ufukweni @word-not-needed(kwa) / ya ufukweni @word-not-needed(ya)
    going-and-coming.5:
      say: V ninatembea=walk+i | P kutoka=from@source-marker(kutoka) stesheni=station | Pb hadi=to:hadi@destination-marker(hadi) ofisini=office+LOCATIVE .
      also:
        - (P Pb V / V Pb P)
        - P V Pb
    giving-instructions.1:
      say: X [ tafadhali=please ] | V fungua=open+IMPERATIVE@command-form | O mlango=door .
      also: V O , X
      not: fungua > kufungua / hufungua @command-form / fungueni @form-matches-listener
    giving-instructions.2:
      say: V geuka=turn+IMPERATIVE@command-form | P kulia=right-direction | Pb kwenye=at kona=corner .
      also:
        - Pb V P
        - V Pb P
      not: geuka > kugeuka / hugeuka @command-form / geukeni @form-matches-listener
    giving-instructions.3:
      say: V tazama=look+IMPERATIVE@command-form | O ramani=map .
      not: tazama > kutazama @command-form / tazameni @form-matches-listener / tazama kwa @verb-takes-direct-object(kutazama)
    giving-instructions.4:
      say: V usisahau=forget+not+IMPERATIVE@negative-command-with(usi-) | O tiketi=ticket yako=your !
      not: usisahau > si sahau / hapana sahau @negative-command-with(usi-) / msisahau @form-matches-listener
    giving-instructions.5:
      say: X [ tafadhali=please ] | V subirini=wait+IMPERATIVE+PLURAL@form-matches-listener | P hapa=here .
      also:
        - V P , X
        - V , X , P
    story.1:
      say: S Mia=mia | V anaenda=go | P bustanini=park+to | M na=with mbwa=dog wa=of Tom=tom .
    story.2:
      say: V anasahau=forget+she | O njia=way-route ya=of nyumbani=home | L2 na=and | V2 kumpigia_simu=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: V usiwe_na_wasiwasi=worry+not+IMPERATIVE , | V2 mfuate=follow+IMPERATIVE | O2 mbwa=dog .
      clauses: 2=main
    story.4:
      say: S mbwa=dog | V anakimbia=run | P kutoka=from bustanini=park | Pb hadi=to:hadi sokoni=market .
    story.5:
      say: P huko=there | S mbwa=dog | V anakaa=sit | L2 na=and | V2 kutazama=look | O2 mfupa=bone mkubwa=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V anasubiri=wait | T dakika=minute kumi=ten , | T2 kisha=then | V2 ananunua=buy | O2 mfupa=bone huo=that:hiyo .
      clauses: 2=main
    story.7:
      say: T sasa=now | S mbwa=dog | V anakumbuka=remember | O njia=way-route ya=of nyumbani=home !
  questions:
    - Mbwa anakimbilia wapi? | Sokoni. | Stesheni. | Ufukweni.
    - Mia ananunua nini? | Mfupa. | Ramani. | Tiketi.

free-time:
  title: Muda wa mapumziko
  patterns:
    being-able:
      name: Kusema unachoweza kufanya
      shape: S V ku+Vb O
      notes: ability-with(kuweza) verb-form-after(kuweza,INFINITIVE)
      forms:
        - ninaogelea → ninaweza kuogelea
        - haimbi → hawezi kuimba
    how-often:
      name: Kusema mara ngapi
      shape:
        - S hu+V O T
        - T S hu+V O
      notes: present-for-habit word-never-changes(hu-) time-after-verb
      forms:
        - kusoma → mimi husoma, wao husoma
        - siku → kila siku
  sentences:
    being-able.1:
      say: S [ mimi=i ] | V ninaweza=can+i@ability-with(kuweza) | Vb kuogelea=swim+INFINITIVE .
      not: kuogelea > ogelea / ogelee @verb-form-after(kuweza,INFINITIVE) / ninaogelea @one-verb-changes
    being-able.2:
      say: S Omar=omar | V anaweza=can@ability-with(kuweza) | Vb kupiga=play-music+INFINITIVE | O gitaa=guitar .
      not: anaweza kupiga > anaweza anapiga / kuweza anapiga @one-verb-changes / kupiga anaweza @second-verb-follows
    being-able.3:
      say: X [ je=QUESTION ] , | V unaweza=can+you@ability-with(kuweza) | Vb kucheza_dansi=dance ?
    being-able.4:
      say: S baba=father yangu=my | V hawezi=can+not@negative-in-verb | Vb kuimba=sing+INFINITIVE .
      not: hawezi kuimba > hawezi haimbi / hawezi anaimba @one-verb-changes / haweza kuimba @form-of-word(kuweza,hawezi)
    being-able.5:
      say: V tunaweza=can+we@ability-with(kuweza) | Vb kuja=come+INFINITIVE | T kesho=tomorrow .
      also: T V Vb
    how-often.1:
      say: S Leo=leo | V husafiri=travel+HABITUAL@present-for-habit | T mara_nyingi=often .
      also: (S T) V
      not: husafiri > ahusafiri / yuhusafiri @word-never-changes(husafiri) / kusafiri @form-needed(HABITUAL)
    how-often.2:
      say: S mimi=i | V husoma=read+HABITUAL@present-for-habit | T kila=every@word-before-noun(kila) siku=day .
      also: (S T) V
      not: husoma kila siku > husoma siku kila @word-before-noun(kila) / nihusoma kila siku @word-never-changes(husoma) / kusoma kila siku @form-needed(HABITUAL)
    how-often.3:
      say: T wakati_mwingine=sometimes | S sisi=we | V hutazama=watch+HABITUAL@present-for-habit | O filamu=movie za_zamani=old .
      also: S (T V-O)
    how-often.4:
      say: S [ yeye=she ] | V husikiliza=listen+HABITUAL@present-for-habit | O muziki=music | P kwenye=in:kwenye gari=car | T kila_mara=always:kila_mara .
      also:
        - ((S T) V O P / S V O T P / P S (T V-O))
        - (S T P) V O
        - S P V O T
        - S V T O P
    how-often.5:
      say: S wao=they | V hucheza=play+HABITUAL@present-for-habit | O tenisi=tennis | T mara=time-occasion>once moja=one>once kwa=for:kwa>every wiki=week .
      also:
        - (S T) V O
        - wao hucheza tenisi kwa wiki mara moja.
        - kwa wiki wao hucheza tenisi mara moja.
      not: mara moja kwa wiki > moja mara kwa wiki @word-after-noun(moja) / mara moja wiki @word-needed(kwa) / muda moja kwa wiki @word-for-this-sense(mara,muda)
    story.1:
      say: S Nina=nina | V huenda=go+HABITUAL | P mtoni=river+to | T mara_nyingi=often , | L2 lakini=but | V2 hawezi=can+not+she | V2b kuogelea=swim .
      clauses: 2=main
    story.2:
      say: S Bwana_Silva=mr-silva | V huogelea=swim+HABITUAL | P huko=there | T kila=every asubuhi=morning .
    story.3:
      say: V unaweza=can+you | Vb kunifundisha=teach+i ?
    story.4:
      say: 'X ndiyo=yes , | L lakini=but | S mimi=i pia=also | V ninahitaji=need | O msaada=help-noun : | V2 siwezi=can+not+i | V2b kutuma=send | O2 picha=photo .'
      clauses: 2=main
    story.5:
      say: V wanafanya_mazoezi=practice-verb+they | M pamoja=together | T kila=every Jumamosi=saturday .
    story.6:
      say: T sasa=now | S Nina=nina | V anaweza=can | Vb kuogelea=swim .
    story.7:
      say: L na=and | S Bwana_Silva=mr-silva | V hutuma=send+HABITUAL | O picha=photo ishirini=twenty za=of paka=cat wake=his | T kila=every siku=day !
  questions:
    - Nina na Bwana Silva hufanya mazoezi pamoja mara ngapi? | Kila Jumamosi. | Kila asubuhi. | Kila Jumapili.
    - Picha za Bwana Silva zinaonyesha nini? | Paka wake. | Bustani yake. | Mto.
