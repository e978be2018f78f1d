people-and-things:
  title: Ludzie i rzeczy
  patterns:
    one-who-does:
      name: Opis przez to, co ktoś lub coś robi
      shape:
        - S V O , który V …
        - S , która V … , V C
      notes: relative-with(który) relative-word-form relative-after-noun
      forms:
        - mechanik, który
        - kobieta, która
        - dziecko, które
        - ludzie, którzy
    thing-acted-on:
      name: Opis przez to, co się z czymś robi
      shape: S , który S V , V C
      notes: relative-word-form relative-word-first object-case(ACCUSATIVE)
      forms:
        - dom, który znam
        - kobieta, którą znam
        - człowiek, którego znam
        - książki, które znam
  sentences:
    one-who-does.1:
      say: V znam=know-person+i | O mechanika=mechanic , | S2 który=RELATIVE@relative-word-form | V2 naprawia=repair:naprawiać | O2 stare=old motocykle=motorcycle+PLURAL .
      clauses: 2=in-O
      not: który > którego / która @relative-word-form / kto @word-for-this-sense(który,kto)
    one-who-does.2:
      say: S kobieta=woman , | S2 która=RELATIVE+FEMININE@relative-word-form | V2 mieszka=live | P2 na_górze=upstairs , | V jest=be | C architektką=architect:architektka .
      clauses: 2=in-S
      also: C V S , S2 V2 P2
      not: która > który / którą @relative-word-form / kto @word-for-this-sense(która,kto)
    one-who-does.3:
      say: X [ czy=QUESTION ] | S to=this:to | V [ jest=be ] | C prom=ferry , | S2 który=RELATIVE@relative-with(który) | V2 płynie=go:płynąć | P2 na=to:na wyspę=island ?
      clauses: 2=in-C
      also: X V S C , S2 V2 P2
    one-who-does.4:
      say: V potrzebujemy=need+we | O wolontariuszy=volunteer+PLURAL , | S2 którzy=RELATIVE+PLURAL@relative-word-form | M2 płynnie=fluently | V2 mówią=speak | M2b w=in dwóch=two językach=language+PLURAL .
      clauses: 2=in-O
      also: V O , S2 V2 (M2 M2b)
      not: którzy > które / których / który @relative-word-form
    one-who-does.5:
      say: S [ moi=my ] sąsiedzi=neighbor+PLURAL | V mają=have | O szczeniaka=puppy , | S2 który=RELATIVE@relative-with(który) | V2 szczeka=bark | T2 [ przez=for-duration ] całą=whole>all noc=night .
      clauses: 2=in-O
      also: S V O , S2 T2 V2
    thing-acted-on.1:
      say: S placek=pie , | O2 który=RELATIVE+ACCUSATIVE@relative-word-form | V2 upiekł=bake+PAST | S2@new-subject-last Tom=tom , | V jest=be | C pyszny=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , V C / C V S , O2 (V2 S2)
      not: który > którą / którym @relative-word-form / że @word-for-this-sense(który,że)
    thing-acted-on.2:
      say: V nie=not mogę=can+i | Vb otworzyć=open:otworzyć | O dokumentu=document+GENITIVE , | O2 który=RELATIVE+ACCUSATIVE@relative-word-form | S2 pani=you:pani+POLITE | V2 wysłała=send+PAST .
      clauses: 2=in-O
      also: V Vb O , O2 V2 S2 / O , O2 (S2 V2) , V Vb
      not: który > którego / która / którą @relative-word-form
    thing-acted-on.3:
      say: S Sara=sara | V ma=have>wear [ na_sobie=wear+PART ] | O naszyjnik=necklace , | O2 który=RELATIVE+ACCUSATIVE@relative-with(który) | V2 dał=give+PAST | R2 jej=she+DATIVE | S2@new-subject-last Omar=omar .
      clauses: 2=in-O
      also: S V O , O2 (S2 R2 V2 / R2 (V2 S2) / S2 V2 R2)
    thing-acted-on.4:
      say: S księgowy=accountant , | O2 którego=RELATIVE+ACCUSATIVE@animate-object | V2 zatrudniłyśmy=hire+PAST+we , | V jest=be | C bardzo=very rzetelny=reliable .
      clauses: 2=in-S
      not: którego > który / któremu @relative-word-form / kogo @word-for-this-sense(którego,kogo)
    thing-acted-on.5:
      say: P gdzie=where | V [ są=be ] | S pamiątki=souvenir+PLURAL , | O2 które=RELATIVE+PLURAL@relative-word-form | V2 kupiłeś=buy:kupić+PAST+you ?
      clauses: 2=in-S
      not: które > którzy / który / których @relative-word-form
    story.1:
      say: S Mia=mia | V nie=not może=can | Vb znaleźć=find | O rękawiczek=glove , | O2 które=RELATIVE | T2 zeszłej=last-previous zimy=winter | V2 zrobiła_na_drutach=knit+she .
      clauses: 2=in-O
    story.2:
      say: V pyta=ask+she | O pana_Silvę=mr-silva , sąsiada=neighbor , | S2 który=RELATIVE | O2 wszystko=everything | V2 zauważa=notice:zauważać .
      clauses: 2=in-O
    story.3:
      say: V znam=know-person+i | O złodziejkę=thief:złodziejka , | S2 która=RELATIVE | V2 kradnie=steal | O2 miękkie=soft , ciepłe=warm rzeczy=thing .
      clauses: 2=in-O
    story.4:
      say: P w=in jego=his piwnicy=basement | Pb na=on rękawiczkach=glove | V@verb-before-new-subject śpią=sleep | S@new-subject-last trzy=three malutkie=tiny kotki=kitten .
    story.5:
      say: S Mia=mia | V wybacza=forgive | R ich=their matce=mother | L2 i=and | V2 przynosi=bring | R2 jej=she | X2 jeszcze=also:jeszcze | O2 szalik=scarf .
      clauses: 2=main
  questions:
    - Gdzie są rękawiczki? | W piwnicy. | W ogrodzie. | Pod łóżkiem.
    - Co Mia przynosi matce kotków? | Szalik. | Trochę mleka. | Poduszkę.

arrangements:
  title: Ustalenia
  patterns:
    real-condition:
      name: Co się stanie pod pewnym warunkiem
      shape:
        - jeśli S V … , V O
        - V O , jeśli S V
      notes: condition-with(jeśli) tense-matches-time
      forms:
        - jeśli dostanie wizę, poleci
        - jeśli będzie padać, zostaniemy
    exception-or-requirement:
      name: Jedyny wyjątek lub wymóg
      shape:
        - S V , chyba że V …
        - S V , o ile V …
      notes: unless-with(chyba_że) provided-with(o_ile)
  sentences:
    real-condition.1:
      say: L2 jeśli=if@condition-with(jeśli) | T2 jutro=tomorrow | V2 będzie=FUTURE padać=rain-verb , | V odwołamy=cancel+FUTURE+we | O piknik=picnic .
      also:
        - L2 V2 T2 , V O / (V O) , L2 (T2 V2)
        - jeśli będzie jutro padać, odwołamy piknik.
        - L2 (T2 V2) , O V
        - odwołamy piknik, jeśli będzie jutro padać.
      not: będzie padać > padało @tense-matches-time / będzie pada @one-verb-changes / padać @word-needed(będzie)
    real-condition.2:
      say: L2 jeśli=if@condition-with(jeśli) | V2 zarejestruje=register+FUTURE | X2 się=REFLEXIVE | S2 pan=you:pan+POLITE | T2 dzisiaj=today , | V dostanie=get+FUTURE | S pan=you:pan+POLITE | O zniżkę=discount .
      also:
        - L2 (V2 (X2 S2) T2 / T2 V2 X2 S2 / (T2 S2 X2) V2 / (S2 X2) V2 T2 / S2 V2 X2 T2 / (S2 T2) V2 X2) , (V S) O
        - L2 (V2 X2 S2 T2 / T2 V2 X2 S2 / (T2 S2 X2) V2 / S2 (X2 V2) T2) , V O ~S
        - V S O , L2 (V2 (X2 S2) T2 / T2 V2 X2 S2 / (T2 S2 X2) V2 / (S2 X2) V2 T2 / S2 V2 X2 T2)
        - V S O , L2 (V2 X2 T2 / (X2 T2) V2) ~S2
    real-condition.3:
      say: X proszę=please | T natychmiast=immediately | R [ do=to mnie=i ] | V zadzwonić=call:zadzwonić , | L2 jeśli=if@condition-with(jeśli) | S2 ból=pain | X2 się=REFLEXIVE | V2 nasili=grow:nasilić_się+FUTURE>become+bad .
      also:
        - X (T R V) , L2 S2 (X2 V2) / L2 S2 (X2 V2) , X (T R V)
        - X (T R V) , L2 (V2 X2 S2 / X2 S2 V2) / L2 (V2 X2 S2 / X2 S2 V2) , X (T R V)
        - T X (R V) , L2 S2 (X2 V2) / L2 S2 (X2 V2) , T X (R V)
      not: jeśli > czy @word-for-this-sense(jeśli,czy) / żeby / w_razie @condition-with(jeśli)
    real-condition.4:
      say: L2 jeśli=if@condition-with(jeśli) | S2 Leo=leo | V2 dostanie=get+FUTURE | O2 wizę=visa , | V poleci=fly:polecieć+FUTURE+he | P do=to Indii=india .
      also: S2 V P , L2 V2 O2 / L2 V2 O2 , S2 V P / S2 , L2 V2 O2 , V P
      not: jeśli Leo dostanie > czy Leo dostanie @word-for-this-sense(jeśli,czy) / gdyby Leo dostanie @word-for-this-sense(jeśli,gdyby) / jeśli Leo będzie dostanie @word-not-needed(będzie)
    real-condition.5:
      say: X [ czy=QUESTION ] | V mogę=can+i | Vb dostać=get | O zwrot_pieniędzy=refund , | L2 jeśli=if@condition-with(jeśli) | S2 sandały=sandal+PLURAL | V2 nie=not będą=FUTURE pasować=fit ?
      also:
        - L2 S2 V2 , X V Vb O / X L2 S2 V2 , V Vb O
        - X V Vb O , L2 V2 S2
      not: nie będą pasować > nie będzie pasować @verb-agrees / nie pasować @word-needed(będą) / będą pasować nie @negation-before-verb
    exception-or-requirement.1:
      say: V nie=not zadzwonię=call:zadzwonić+FUTURE+i | R [ do=to ciebie=you ] , | L2 chyba=unless@unless-with(chyba_że) że=unless+PART | S2 [ to=it ] | V2 będzie=be+FUTURE | C2 pilne=urgent .
      also: V R , L2 V2 S2 C2
      not: chyba że > że chyba / chyba jeśli / chyba czy @fixed-expression(chyba_że)
    exception-or-requirement.2:
      say: V możesz=may-allowed+you | Vb pożyczyć=borrow | O moją=my furgonetkę=van , | L2 o_ile=as-long-as@provided-with(o_ile) | V2 będziesz=FUTURE+you | V2b prowadzić=drive | M2 ostrożnie=carefully .
      also:
        - V Vb O , L2 V2 M2 V2b / L2 V2 (V2b M2) , V Vb O
        - (V O) Vb , L2 V2 (V2b M2)
      not: o_ile będziesz prowadzić > ile będziesz prowadzić / tak_długo będziesz prowadzić @provided-with(o_ile) / o_ile prowadzić @word-needed(będziesz)
    exception-or-requirement.3:
      say: V nie=not dostaniemy=get+FUTURE+we | O stolika=table:stolik , | L2 chyba=unless@unless-with(chyba_że) że=unless+PART | V2 będziemy=FUTURE+we mieć=have | O2 rezerwację=reservation .
      also: O V , L2 V2 O2
    exception-or-requirement.4:
      say: S każdy=every>any hostel=hostel | V jest=be | C w_porządku=fine-acceptable , | L2 o_ile=as-long-as@provided-with(o_ile) | V2 jest=be | C2 czysty=clean .
      also: S , L2 V2 C2 , V C / L2 V2 C2 , S V C
      not: o_ile > ile / tak_długo / na_czas @provided-with(o_ile)
    exception-or-requirement.5:
      say: S orkiestra=orchestra | V zagra=play-music:zagrać+FUTURE | P w_plenerze=outdoors , | L2 chyba=unless@unless-with(chyba_że) że=unless+PART | V2 będzie=exist+FUTURE | S2 burza=storm .
      not: chyba że > że chyba / bez że / chyba jeśli @fixed-expression(chyba_że)
    story.1:
      say: L2 jeśli=if | T2 w=on:w sobotę=saturday | V2 popilnujesz=babysit+you | O2 dziecka=child>babysit , | V ugotuję=cook:ugotować+i | R ci=you | O kolację=dinner .
    story.2:
      say: S Nina=nina | V się=REFLEXIVE waha=hesitate , | L2 bo=because | T2 nadal=still | V2 pamięta=remember+she | O2 jego=his okropną=horrible zupę=soup z=from kapusty=cabbage .
    story.3:
      say: S Sara=sara i=and ja=i | V przegapimy=miss-event | O koncert=concert jazzowy=jazz:jazzowy , | L2 chyba_że=unless | R2 nam=we | V2 pomożesz=help+you .
    story.4:
      say: V przyjdę=come+i , | L2 o_ile=as-long-as | V2 obiecasz=promise+you | V2b nie=not gotować=cook !
    story.5:
      say: T w=on:w sobotę=saturday | S Omar=omar | V zamawia=order | O pizzę=pizza , | L2 a=and:a | S2 jego=his córka=daughter | M2 serdecznie=warmly | V2 dziękuje=thank | R2 Ninie=nina .
      clauses: 2=main
  questions:
    - Dokąd chcą iść Omar i Sara? | Na koncert. | Na ślub. | Do restauracji.
    - Co Omar musi obiecać? | Że nie będzie gotować. | Że się nie spóźni. | Że nie będzie śpiewać.

what-happened:
  title: Co się stało
  patterns:
    background-and-event:
      name: Co się działo, gdy coś się stało
      shape:
        - V O , kiedy V S
        - gdy S V , S V …
      notes: background-and-event(prasowałem,zadzwonił) imperfective-for-ongoing perfective-for-whole
      forms:
        - robił → zrobił
        - dzwonił → zadzwonił
        - wchodził → wszedł
    before-after-doing:
      name: Jedna czynność przed drugą lub po niej
      shape:
        - V O , zanim V …
        - przed V+niem … V O
        - po V+niu … S V
      notes: before-with(zanim) preposition-takes-case(przed,INSTRUMENTAL) preposition-takes-case(po,LOCATIVE)
      forms:
        - podpisać → przed podpisaniem
        - rozpakować → po rozpakowaniu
  sentences:
    background-and-event.1:
      say: V prasowałem=iron-verb+IMPERFECTIVE+i@imperfective-for-ongoing | O koszulę=shirt , | L2 kiedy=when-link | V2@verb-before-new-subject zadzwonił=ring-verb+PERFECTIVE@perfective-for-whole | S2@new-subject-last telefon=phone .
      also:
        - V O , L2 S2 V2 / L2 (V2 S2) , V O
        - L2 V O , (V2 S2) / (V2 S2) , L2 V O
      not: prasowałem > byłem prasować @background-and-event(prasowałem,zadzwonił) / prasuję @tense-matches-time / prasowałam @form-matches-speaker
    background-and-event.2:
      say: S Nina=nina | V uszkodziła=hurt-injure:uszkodzić+PERFECTIVE [ sobie=self+DATIVE ] | O nadgarstek=wrist , | L2 gdy=while | V2 grała=play+IMPERFECTIVE+she@imperfective-for-ongoing | O2 w=in tenisa=tennis .
      also: L2 S V2 O2 , V O / L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: gdy grała > gdy gra @tense-matches-time / podczas grała @word-for-this-sense(gdy,podczas) / gdy była grać @background-and-event(grała,uszkodziła)
    background-and-event.3:
      say: V przejeżdżaliśmy=cross+IMPERFECTIVE+we@imperfective-for-ongoing | P [ przez=across ] most=bridge , | L2 kiedy=when-link | V2@verb-before-new-subject zgasł=stop:zgasnąć+PERFECTIVE | S2@new-subject-last silnik=engine .
      also: V P , L2 S2 V2 / L2 (V2 S2) , V P / L2 V P , (V2 S2) / (V2 S2) , L2 V P
    background-and-event.4:
      say: L2 gdy=while | S2 wszyscy=everyone | V2 spali=sleep+IMPERFECTIVE@imperfective-for-ongoing , | P do=into domu=house | V@verb-before-new-subject wszedł=enter+PERFECTIVE | S@new-subject-last włamywacz=burglar .
      also: L2 S2 V2 , (S V P / V (P S)) / (S V P / P V S) , L2 S2 V2
      not: spali > śpią @tense-matches-time / spał @verb-agrees / byli spać @background-and-event(spali,wszedł)
    background-and-event.5:
      say: O co=what | S pan=you:pan+POLITE | V robił=do+IMPERFECTIVE@imperfective-for-ongoing , | L2 kiedy=when-link | V2 usłyszał=hear:usłyszeć+PERFECTIVE | S2 [ pan=you:pan+POLITE ] | O2 wybuch=explosion ?
      also:
        - O (S V) , L2 (V2 S2) O2 / L2 V2 S2 O2 , O S V
        - L2 (V2 S2) O2 , O (S V)
    before-after-doing.1:
      say: V umyj=wash:umyć+IMPERATIVE | O ręce=hand+PLURAL , | L2 zanim=before:zanim@before-with(zanim) | V2 dotkniesz=touch+FUTURE+you | O2 rany=wound+GENITIVE .
      also: L2 V2 O2 , V O
      not: zanim dotkniesz > przed dotkniesz @word-for-this-sense(zanim,przed) / zanim dotknąć @verb-agrees / zanim dotknąłeś @tense-matches-time
    before-after-doing.2:
      say: T po=after@after-with(po) rozpakowaniu=unpack+VERBAL_NOUN walizki=suitcase+GENITIVE | S Mia=mia | V ucięła_sobie=take:uciąć_sobie+PAST | O krótką=short drzemkę=nap .
      also:
        - S T V O / S V O T
        - S V T O
      not: rozpakowaniu > rozpakować / rozpakowała @form-needed(VERBAL_NOUN) / rozpakowaniem @preposition-takes-case(po,LOCATIVE)
    before-after-doing.3:
      say: T zawsze=always | V sprawdzam=check:sprawdzać+i | O prognozę=forecast , | L2 zanim=before:zanim@before-with(zanim) | V2 pójdę=go:pójść+i | P2 na=to:na ryby=fish+PLURAL>fish-verb .
      also: L2 V2 P2 , (T V) O / T , L2 V2 P2 , V O / V T O , L2 V2 P2
    before-after-doing.4:
      say: T po=after@after-with(po) roztopieniu=melt+VERBAL_NOUN [ się=REFLEXIVE ] masła=butter+GENITIVE | V dodaj=add+IMPERATIVE | O pozostałe=other:pozostały składniki=ingredient+PLURAL .
      also: (V O) T
      not: roztopieniu > roztopi / roztopić @form-needed(VERBAL_NOUN) / roztopienie @preposition-takes-case(po,LOCATIVE)
    before-after-doing.5:
      say: V omówili=discuss+PAST+they | O umowę=agreement | T przed=before@before-with(przed) [ jej=its:jej>it ] podpisaniem=sign+VERBAL_NOUN .
      also:
        - T V O / O V T
        - V T O
      not: podpisaniem > podpisali / podpisać @form-needed(VERBAL_NOUN) / podpisaniu @preposition-takes-case(przed,INSTRUMENTAL)
    story.1:
      say: S Leo=leo | V czekał=wait | M z=with Mią=mia | P na=at:na lotnisku=airport , | L2 kiedy=when-link | V2 zauważył=notice+he | O2 pewien=some:pewien problem=problem .
    story.2:
      say: T przed=before wyjściem=leave+VERBAL_NOUN z=from domu=home | V schowałem=put:schować+i | O paszport=passport | P w=in bezpiecznym=safe miejscu=place , | L2 ale=but | P2 gdzie=where ?
      clauses: 2=main
    story.3:
      say: T po=after przeszukaniu=search-through+VERBAL_NOUN całego=whole>all jego=his bagażu=luggage | S Mia=mia | V westchnęła=sigh | L2 i=and | V2 usiadła=sit-down .
      clauses: 2=main
    story.4:
      say: S Leo=leo | V dzwonił=call | O po=for:po taksówkę=taxi , | L2 kiedy=when-link | S2 Mia=mia>she | M2 nagle=suddenly | V2 zachichotała=giggle .
    story.5:
      say: L a=and:a | O co=what | V trzymasz=hold+you | P w=in drugiej=other:drugi ręce=hand ?
  questions:
    - Gdzie był paszport? | W ręce Leo. | W bagażu Leo. | W domu Leo.
    - Co robił Leo, kiedy Mia zachichotała? | Dzwonił po taksówkę. | Kupował bilet. | Otwierał walizkę.

goals:
  title: Cele
  patterns:
    own-purpose:
      name: Po co się coś robi
      shape: S V O , żeby V+ć O
      notes: purpose-with(żeby) verb-form-after(żeby,INFINITIVE) shared-subject
      forms: żeby, aby, by
    purpose-for-others:
      name: Robienie czegoś dla kogoś innego
      shape:
        - S V O , żeby S V+ł
        - V M , żebym V+ł
      notes: purpose-for-other-with(żeby) verb-form-after(żeby,PAST) person-ending-on(żeby)
      forms:
        - żebym mógł, żebyś mógł, żeby mógł
        - żebyśmy mogli, żebyście mogli, żeby mogli
  sentences:
    own-purpose.1:
      say: S Tom=tom | V odkłada=save-money | O pieniądze=money , | L2 żeby=so-that@purpose-with(żeby) | V2 otworzyć=open:otworzyć+INFINITIVE | O2 restaurację=restaurant .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: żeby otworzyć > dla otworzyć / do otworzyć @purpose-with(żeby) / żeby otworzy @verb-form-after(żeby,INFINITIVE)
    own-purpose.2:
      say: V ćwiczę=practice-verb+i>do+i | O jogę=yoga , | L2 żeby=so-that@purpose-with(żeby) | V2 zmniejszyć=reduce+INFINITIVE | O2 stres=stress .
      also: L2 V2 O2 , V O / O V , L2 V2 O2
      not: żeby zmniejszyć > żeby zmniejszę @verb-form-after(żeby,INFINITIVE) / że zmniejszyć @word-for-this-sense(żeby,że) / zmniejszyć @word-needed(żeby)
    own-purpose.3:
      say: S Nina=nina | M pilnie=hard-adv | X się=REFLEXIVE | V uczy=study:uczyć_się , | L2 żeby=so-that@purpose-with(żeby) | V2 dostać=get+INFINITIVE | O2 stypendium=scholarship .
      also: S (V X M / X M V / M V X) , L2 V2 O2 / L2 V2 O2 , S (V X M / X M V / M (V X))
    own-purpose.4:
      say: V weszliśmy=climb:wejść+PAST+we | P na=on wzgórze=hill , | L2 żeby=so-that@purpose-with(żeby) | V2 obejrzeć=watch:obejrzeć+INFINITIVE | O2 wschód_słońca=sunrise .
      also: L2 V2 O2 , V P / P V , L2 V2 O2
      not: żeby obejrzeć > dla obejrzeć @purpose-with(żeby) / żeby obejrzeliśmy / żeby obejrzymy @verb-form-after(żeby,INFINITIVE)
    own-purpose.5:
      say: X proszę=please | V nacisnąć=press | O zielony=green przycisk=button , | L2 aby=so-that:aby@purpose-with(aby) | V2 potwierdzić=confirm+INFINITIVE | O2 płatność=payment .
      also:
        - L2 V2 O2 , X V O
        - X , L2 V2 O2 , V O
    purpose-for-others.1:
      say: X proszę=please | V mówić=speak | M wolno=slowly , | L2 żebym=so-that+i@person-ending-on(żeby) | V2 mógł=can | O2 wszystko=everything | V2b przetłumaczyć=translate .
      also: X (V M) , L2 V2 (O2 V2b) / L2 V2 (O2 V2b) , X V M / X V M , L2 O2 V2 V2b
      not: żebym mógł > żeby mogłem @person-ending-on(żeby) / żebym mogę / żeby mogę @verb-form-after(żeby,PAST)
    purpose-for-others.2:
      say: S Omar=omar | V zaciągnął=close:zaciągnąć+PAST | O zasłony=curtain+PLURAL , | L2 żeby=so-that@purpose-for-other-with(żeby) | S2 Sara=sara | V2 mogła=can | V2b spać=sleep .
      also:
        - L2 S2 V2 V2b , S V O
        - S , L2 S2 V2 V2b , V O
      not: mogła > może / móc @verb-form-after(żeby,PAST) / mógł @verb-agrees-gender
    purpose-for-others.3:
      say: V przytrzymam=hold:przytrzymać+FUTURE+i | O drabinę=ladder , | L2 żeby=so-that@purpose-for-other-with(żeby) | S2 pan=you:pan+POLITE | V2 nie=not spadł=fall .
      also: V O , L2 V2 S2 / L2 S2 V2 , V O
      not: spadł > spadnie / spaść / spada @verb-form-after(żeby,PAST)
    purpose-for-others.4:
      say: V szepczemy=whisper+we , | L2 żeby=so-that@purpose-for-other-with(żeby) | S2 dzieci=child+PLURAL | O2 [ nas=we ] | V2 nie=not usłyszały=hear:usłyszeć .
      also:
        - V , L2 (O2 (S2 V2) / V2 O2 S2 / S2 V2 O2) / L2 S2 O2 V2 , V
        - L2 (S2 V2 O2 / O2 S2 V2) , V
    purpose-for-others.5:
      say: V narysowała=draw:narysować+PAST+she | O schemat=diagram , | L2 żeby=so-that@purpose-for-other-with(żeby) | S2 wszyscy=everyone | V2 mogli=can | V2b zrozumieć=understand:zrozumieć .
      also: L2 S2 V2 V2b , V O
      not: mogli > mogą / móc @verb-form-after(żeby,PAST) / mógł @verb-agrees
    story.1:
      say: S Tom=tom | V sprzedaje=sell | O furgonetkę=van , | L2 żeby=so-that | V2 kupić=buy:kupić | O2 sprzęt=equipment | P2 do=for:do swojej=his:swój nowej=new restauracji=restaurant .
    story.2:
      say: T pierwszego=first wieczoru=evening | P w=in dzielnicy=neighborhood | V nie=not ma=have>exist | O prądu=electricity .
    story.3:
      say: S pan_Silva=mr-silva | V przynosi=bring | O świece=candle , | L2 żeby=so-that | S2 Tom=tom | V2 mógł=can | V2b gotować=cook .
    story.4:
      say: S jedyne=only-adj jasne=bright okno=window na=on ulicy=street | T wkrótce=soon | V przyciąga=attract | O tłum=crowd ciekawskich=curious .
    story.5:
      say: T następnego=next wieczoru=evening | S Tom=tom | M sam=self:sam | V wyłącza=turn-off | O światło=light-lamp .
  questions:
    - Co sprzedaje Tom? | Furgonetkę. | Kuchenkę. | Mieszkanie.
    - Co przyciąga ludzi do restauracji? | Światło w oknie. | Zapach jedzenia. | Niskie ceny.

passing-it-on:
  title: Podaj dalej
  patterns:
    reporting-statements:
      name: Przytaczanie czyichś słów
      shape: S V R , że S V …
      notes: that-clause-with(że) reported-tense-stays
      forms:
        - jestem chora → powiedziała, że jest chora
        - przyjdę → powiedział, że przyjdzie
    question-inside:
      name: Pytanie wewnątrz zdania
      shape:
        - S V , czy S V …
        - S V , gdzie V S
      notes: indirect-question-with(czy) opener-first(gdzie) reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V powiedziała=say+PAST , | L2 że=that-clause | V2 jest=be+she@reported-tense-stays | C2 wyczerpana=exhausted .
      clauses: 2=O
      not: że jest > co jest / żeby jest @that-clause-with(że) / że być @verb-agrees
    reporting-statements.2:
      say: S właściciel=landlord | V powiedział=tell+PAST | R [ mi=i+DATIVE ] , | L2 że=that-clause | S2 czynsz=rent-noun | V2 obejmuje=include@reported-tense-stays | O2 prąd=electricity .
      clauses: 2=O
      also: S R V , L2 S2 V2 O2
      not: mi , że > ja , że @receiver-case(DATIVE) / mi , co / mi , żeby @that-clause-with(że)
    reporting-statements.3:
      say: S Nina=nina | V mówi=say:mówić , | L2 że=that-clause@that-clause-with(że) | V2 jest=be+she | C2 uczulona=allergic | M2 na=to:na orzeszki_ziemne=peanut+PLURAL .
      clauses: 2=O
      also: S V , L2 M2 V2 C2
    reporting-statements.4:
      say: V mówiłeś=tell:mówić+PAST+you | R [ mi=i+DATIVE ] , | L2 że=that-clause | S2 [ ten=this ] sos=sauce | V2 nie=not jest=be@reported-tense-stays | C2 ostry=spicy !
      clauses: 2=O
    reporting-statements.5:
      say: S linia_lotnicza=airline | V ogłosiła=announce+PAST , | L2 że=that-clause | S2 lot=flight | V2 będzie=be+FUTURE@reported-tense-stays | C2 opóźniony=late:opóźniony .
      clauses: 2=O
      not: będzie > by będzie @word-not-needed(by) / być / będą @verb-agrees
    question-inside.1:
      say: X [ czy=QUESTION ] | V wie=know | S pani=you:pani+POLITE , | P2 gdzie=where@indirect-question-with(gdzie) | V2 jest=be | S2 najbliższa=near-adj+SUPERLATIVE apteka=pharmacy ?
      clauses: 2=O
      also:
        - X S V , P2 V2 S2
        - X (V S) , P2 S2 ~V2
    question-inside.2:
      say: S Mia=mia | V zapytała=ask:zapytać+PAST , | L2 czy=whether@indirect-question-with(czy) | S2 dostawa=delivery | V2 jest=be@reported-tense-stays | C2 darmowa=free-of-charge .
      clauses: 2=O
      also: S V , L2 V2 C2 S2
      not: czy > jeśli @word-for-this-sense(czy,jeśli) / że / gdyby @indirect-question-with(czy)
    question-inside.3:
      say: V nie=not pamiętam=remember+i , | M2 ile=how-much@indirect-question-with(ile) | V2 kosztuje=cost | S2 ubezpieczenie=insurance .
      clauses: 2=O
      also: V , M2 S2 V2 / M2 V2 S2 , V
      not: ile kosztuje > że ile kosztuje @word-not-needed(że) / czy ile kosztuje @word-not-needed(czy) / kosztuje ile @question-word-first
    question-inside.4:
      say: S [ pani=FEMININE+POLITE ] profesor=professor | V wyjaśniła=explain+PAST , | M2 dlaczego=why@indirect-question-with(dlaczego) | S2 eksperyment=experiment | X2 się=REFLEXIVE | V2 nie=not udał=succeed:udać_się+PAST>fail .
      clauses: 2=O
      also:
        - S V , M2 (S2 V2-X2)
        - S V , M2 X2 (S2 V2)
    question-inside.5:
      say: X [ czy=QUESTION ] | V mógłby=can+CONDITIONAL | S pan=you:pan+POLITE | Vb sprawdzić=check , | L2 czy=whether@indirect-question-with(czy) | S2 [ moja=my ] paczka=package | V2 dotarła=arrive:dotrzeć+PAST ?
      clauses: 2=O
      also: X (V S) Vb , L2 (S2 V2)
      not: czy moja > jeśli moja @word-for-this-sense(czy,jeśli) / gdyby moja / albo moja @indirect-question-with(czy)
    story.1:
      say: S Leo=leo | V mówi=tell:mówić | R Tomowi=tom , | L2 że=that-clause | T2 dziś_wieczorem=tonight | V2 przyjdzie=come | S2@new-subject-last słynny=famous krytyk=critic kulinarny=food:kulinarny .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V nie=not wie=know , | C2 kim=who | V2 jest=be | S2 ten=this krytyk=critic , | L3 więc=so | S3 każdy=every gość=guest | V3 dostaje=get:dostawać | O3 darmowy=free-of-charge deser=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T o=at:o północy=midnight | S Leo=leo | V dzwoni=call | L2 i=and | V2 pyta=ask , | L3 czy=whether | S3 wieczór=evening | V3 się=REFLEXIVE udał=succeed:udać_się>go+well .
      clauses: 2=main 3=O2
    story.4:
      say: S wszyscy=everyone | V byli=be | C zachwyceni=delighted , | L2 ale=but | S2 który=which z=of gości=guest | V2 był=be | C2 krytykiem=critic ?
      clauses: 2=main
    story.5:
      say: X przepraszam=sorry , | V pomyliłem=confuse-mix-up+i | O daty=date , | S2 pani=FEMININE+POLITE krytyk=critic | V2 przyjdzie=come | T2 jutro=tomorrow .
      clauses: 2=main
  questions:
    - Co Tom daje każdemu gościowi? | Deser. | Kawę. | Zniżkę.
    - Dlaczego Leo przeprasza? | Pomylił dni. | Zapomniał zapłacić. | Obudził Toma.

at-work:
  title: W pracy
  patterns:
    asking-someone-to:
      name: Prośba lub polecenie, żeby ktoś coś zrobił
      shape:
        - S prosi O , żeby V+ł …
        - S każe R Vb+ć O
      notes: ask-someone-with(żeby) person-ending-on(żeby) verb-form-after(kazać,INFINITIVE)
      forms:
        - chce, żebym przyszła
        - prosi, żebyś przyszedł
        - każe mi przyjść
    how-long-since:
      name: Jak długo i od kiedy
      shape: S V P od T
      notes: present-for-continuing since-with(od) preposition-takes-case(od,GENITIVE)
      forms:
        - wtorek → od wtorku
        - trzy godziny → od trzech godzin
        - sześć lat → od sześciu lat
  sentences:
    asking-someone-to.1:
      say: S pani_Novak=ms-novak | V poprosiła=ask-request+PAST | O Mię=mia , | L2 żeby=so-that@ask-someone-with(żeby) | V2 przygotowała=prepare | O2 prezentację=presentation .
      clauses: 2=Ob
      also: pani Novak poprosiła Mię, żeby przygotować prezentację.
      not: żeby przygotowała > przygotować / że przygotowała @ask-someone-with(żeby) / żeby przygotuje @verb-form-after(żeby,PAST)
    asking-someone-to.2:
      say: S [ moja=my ] szefowa=boss | V kazała=tell-instruct+PAST | R mi=i+DATIVE | Vb zaktualizować=update@verb-form-after(kazać,INFINITIVE) | O stronę_internetową=website .
      also: S R V Vb O
      not: mi zaktualizować > ja zaktualizować @receiver-case(DATIVE) / mi zaktualizuję / mi zaktualizowała @verb-form-after(kazać,INFINITIVE)
    asking-someone-to.3:
      say: X [ czy=QUESTION ] | V chce=want | S pani=you:pani+POLITE , | L2 żebym=so-that+i@person-ending-on(żeby) | V2 uczestniczyła=attend | O2 w=in spotkaniu=meeting ?
      clauses: 2=O
      also: X S V , L2 V2 O2
      not: żebym uczestniczyła > mnie uczestniczyć @ask-someone-with(żebym) / żebym uczestniczyłam @person-ending-on(żeby) / żebym uczestniczę @verb-form-after(żeby,PAST)
    asking-someone-to.4:
      say: S Omar=omar | V powiedział=tell-instruct:powiedzieć+PAST | R [ swoim=his:swój ] uczniom=student:uczeń+PLURAL+DATIVE , | L2 żeby=so-that@ask-someone-with(żeby) | R2 [ mu=he+DATIVE ] | V2 nie=not przerywali=interrupt .
      clauses: 2=O
      also: S V R , L2 V2 R2
    asking-someone-to.5:
      say: X proszę=please | O ich=they | V poprosić=ask-request , | L2 żeby=so-that@ask-someone-with(żeby) | V2 dostarczyli=deliver | O2 towar=goods | T2 w=on:w poniedziałek=monday .
      clauses: 2=Ob
      also: X (O V) , L2 (V2 (O2 T2) / T2 V2 O2 / O2 V2 T2)
      not: dostarczyli > dostarczą / dostarczają @verb-form-after(żeby,PAST) / dostarczył @verb-agrees
    how-long-since.1:
      say: S Sara=sara | V pracuje=work@present-for-continuing | P w=in tej=this przychodni=clinic | T od=since>for-duration@since-with(od) sześciu=six lat=year+PLURAL .
      also:
        - (S T) V P / S V T P / P S V T
        - S P V T / P S T V
      not: od sześciu > dla sześciu / z sześciu @since-with(od) / od sześć @preposition-takes-case(od,GENITIVE)
    how-long-since.2:
      say: T jak=how długo=long-time>how-long | V jest=be@present-for-continuing | S pan=you:pan+POLITE | C dziennikarzem=journalist ?
      also: T S V C
    how-long-since.3:
      say: V czekamy=wait+we@present-for-continuing | O na=for:na pana=your:pana+POLITE decyzję=decision | T od=since@since-with(od) wtorku=tuesday .
      also:
        - (T V) O / O V T
        - czekamy na decyzję pana od wtorku.
        - od wtorku czekamy na decyzję pana.
      not: od wtorku > od wtorek @preposition-takes-case(od,GENITIVE) / odkąd wtorku @word-for-this-sense(od,odkąd) / dla wtorku @since-with(od)
    how-long-since.4:
      say: V jest=be+he@present-for-continuing | C bezrobotny=unemployed , | L2 odkąd=since:odkąd@since-with(odkąd) | V2 zamknięto=close:zamknąć+IMPERSONAL | O2 fabrykę=factory .
      also: L2 (V2 O2) , V C / V C , L2 O2 V2
      not: odkąd > od @word-for-this-sense(odkąd,od) / skąd @word-for-this-sense(odkąd,skąd) / po @since-with(odkąd)
    how-long-since.5:
      say: V analizuję=analyze+i@present-for-continuing | O te=this wyniki=result+PLURAL | T od=since>for-duration trzech=three godzin=hour+PLURAL .
      also: (T V) O / O V T
      not: analizuję > przeanalizowałam / mam analizowane / mam analizuję @present-for-continuing
    story.1:
      say: S pani_Novak=ms-novak | V prosi=ask-request:prosić | O Mię=mia , | L2 żeby=so-that | V2 zaprojektowała=design-verb:zaprojektować | O2 logo=logo | R2 dla=for piekarni=bakery .
      clauses: 2=Ob
    story.2:
      say: V rysuję=draw+i | T od=since poniedziałku=monday | L2 i=and | S2 każdy=every pomysł=idea | V2 jest=be | C2 do_niczego=useless !
      clauses: 2=main
    story.3:
      say: S pani_Novak=ms-novak | V odrzuca=reject | O dziesięć=ten rysunków=drawing , | L2 ale=but | V2 wpatruje=stare się=REFLEXIVE | O2 w=at:w zwykłe=plain brązowe=brown koło=circle .
      clauses: 2=main
    story.4:
      say: V chcę=want+i , | L2 żeby=so-that | V2 wysłała=send | S2 pani=you:pani | R2 piekarzowi=baker | O2 to=this wspaniałe=magnificent ciastko=cookie .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V kiwa_głową=nod | L2 i=and | M2 w_duchu=secretly:w_duchu | V2 dziękuje=thank | R2 filiżance=cup kawy=coffee , | S3 która=RELATIVE | V3 zostawiła=leave-behind | O3 ten=this ślad=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Kto potrzebuje logo? | Piekarz. | Lekarz. | Fryzjer.
    - Skąd się wzięło brązowe koło? | Od filiżanki kawy. | Od zepsutego długopisu. | Od czekoladowego ciastka.

then-and-now:
  title: Dawniej i dziś
  patterns:
    past-habits:
      name: Dawne zwyczaje
      shape: kiedyś S V+ł O
      notes: past-habit-with(kiedyś) imperfective-for-ongoing
      forms:
        - raz zagrałam → codziennie grałam
        - raz zamknęli → zawsze zamykali
    start-stop-become:
      name: Początek, koniec i zmiana
      shape:
        - S zaczął Vb+ć
        - S przestał Vb+ć
        - S staje się C
      notes: start-stop-with(zacząć) verb-form-after(przestać,IMPERFECTIVE) become-with(zostać)
      forms:
        - zacząć → zaczął, zaczęła
        - badaczka → zostać badaczką
  sentences:
    past-habits.1:
      say: T [ kiedyś=once-formerly@past-habit-with(kiedyś) ] | Tb codziennie=every+day:codziennie | V grałam=play-music+IMPERFECTIVE+i@imperfective-for-ongoing | O na=on flecie=flute .
      also:
        - (T V) (Tb O) / Tb V T O
        - Tb T V O / O V T Tb
      not: grałam > zagrałam @imperfective-for-ongoing / gram @tense-matches-time / używałam grać @word-not-needed(używałam)
    past-habits.2:
      say: S pan_Silva=mr-silva | V projektował=design-verb+IMPERFECTIVE@imperfective-for-ongoing | T [ kiedyś=once-formerly@past-habit-with(kiedyś) ] | O silniki=engine+PLURAL do=for:do statków=ship+PLURAL .
      also:
        - (S T) V O
        - S V O T
      not: projektował > projektuje @tense-matches-time / projektowała @verb-agrees-gender / był projektować @word-not-needed(był)
    past-habits.3:
      say: T [ dawniej=formerly:dawniej@past-habit-with(dawniej) ] | V pływaliśmy=swim+IMPERFECTIVE+we | P koło=near:koło wodospadu=waterfall .
      also: V (T P) / P (T V)
      not: pływaliśmy > pływamy / popłyniemy @tense-matches-time / używaliśmy pływać @word-not-needed(używaliśmy)
    past-habits.4:
      say: X [ czy=QUESTION ] | V zbierała=collect+IMPERFECTIVE@imperfective-for-ongoing | S pani=you:pani+POLITE | T [ kiedyś=once-formerly ] | O pocztówki=postcard+PLURAL ?
      also:
        - X (T (V S) / S (T V)) O
        - X V S O T
    past-habits.5:
      say: T [ dawniej=formerly:dawniej ] | S [ moi=my ] rodzice=parent+PLURAL | V nie=not zamykali=close+IMPERFECTIVE>lock@imperfective-for-ongoing | O drzwi=door | M [ na=on klucz=key>lock ] .
      also:
        - S (T V) (O M) / T S V M O
        - (T S) O V M
    start-stop-become.1:
      say: S Mia=mia | V zaczęła=start+PAST@start-stop-with(zacząć) | Vb chodzić=go:chodzić+IMPERFECTIVE | P na=to:na siłownię=gym .
      not: chodzić > pójść @verb-form-after(zacząć,IMPERFECTIVE) / chodzi / chodziła @one-verb-changes
    start-stop-become.2:
      say: X [ czy=QUESTION ] | S [ wasza=your:wasz ] córka=daughter | V przestała=stop-doing+PAST@start-stop-with(przestać) | Vb kaszleć=cough | T w=at:w nocy=night ?
      also: X (S (T V) / T S V) Vb
      not: przestała kaszleć > zatrzymała kaszleć @word-for-this-sense(przestać,zatrzymać) / przestała kaszle / przestała kaszlała @one-verb-changes
    start-stop-become.3:
      say: T po=after studiach=graduation:studia | S Nina=nina | V chce=want | Vb zostać=become:zostać@become-with(zostać) | C badaczką=researcher:badaczka+INSTRUMENTAL .
      also: S (T V) Vb C / S V Vb (C T)
      not: badaczką > badaczka / badaczkę / badaczki @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: V przestałem=stop-doing+PAST+i@start-stop-with(przestać) | X się=REFLEXIVE | Vb golić=shave , | L2 bo=because | V2 chciałem=want+PAST+i | V2b [ mieć=have ] | O2 brodę=beard .
      also: V Vb X , L2 V2 V2b O2
    start-stop-become.5:
      say: S klimat=climate | P w=in tym=this regionie=region | V staje=become:stawać_się@become-with(stawać_się) się=REFLEXIVE | C [ coraz=more:coraz ] suchszy=dry+COMPARATIVE .
      also: P S V C / S V (P C)
    story.1:
      say: T kiedyś=once-formerly | S pan_Silva=mr-silva | V tańczył=dance | M z=with żoną=wife | P przy=next-to:przy fontannie=fountain .
    story.2:
      say: L2 kiedy=when-link>after | V2 umarła=die+she , | V przestał=stop-doing+he | P tam=there | Vb chodzić=go:chodzić | L3 i=and | V3 stał=become się=REFLEXIVE | C3 samotny=lonely .
      clauses: 3=main
    story.3:
      say: T pewnej=one:pewien niedzieli=sunday | S Omar=omar | V zabiera=take-somewhere:zabierać | O go=he | P tam=there | L2 i=and | V2 zaczyna=start:zaczynać | V2b grać=play-music | O2 jej=her ulubioną=favorite piosenkę=song .
      clauses: 2=main
    story.4:
      say: S córeczka=daughter:córeczka Omara=omar | V chwyta=grab | O pana_Silvę=mr-silva za=by:za ręce=hand | L2 i=and | M2 razem=together | V2 tańczą=dance+they .
      clauses: 2=main
    story.5:
      say: S moja=my żona=wife | X też=also | V deptała=step-verb | R mi=i | P po=on:po stopach=foot !
  questions:
    - Gdzie pan Silva tańczył kiedyś z żoną? | Przy fontannie. | Na moście. | W ogrodzie.
    - Kto teraz tańczy z panem Silvą? | Córka Omara. | Żona Omara. | Matka Omara.

the-news:
  title: Wiadomości
  patterns:
    what-was-done:
      name: Co z czymś zrobiono
      shape:
        - S został Vb+ny przez M
        - V+no O
      notes: passive-with(zostać) agent-with(przez) passive-with(-no)
      forms:
        - uszkodzić → został uszkodzony, została uszkodzona
        - odkryć → został odkryty, odkryto
        - aresztować → aresztowano
    people-in-general:
      name: Co się zwykle robi
      shape:
        - P V się O
        - ludzie V O
        - nie należy Vb+ć
      notes: people-in-general-with(się) impersonal-no-subject
      forms:
        - ludzie jedzą → je się
        - ludzie gotują → gotuje się
  sentences:
    what-was-done.1:
      say: S stary=old most=bridge | V został=become:zostać>PASSIVE@passive-with(zostać) | Vb uszkodzony=damage-verb+PARTICIPLE | M przez=by@agent-with(przez) burzę=storm .
      also: S V M Vb / S Vb V M / M V Vb S
      not: uszkodzony przez > uszkodził przez @form-needed(PARTICIPLE) / uszkodzona przez @adjective-agrees / uszkodzony od @agent-with(przez)
    what-was-done.2:
      say: T wczoraj=yesterday | P na=at:na granicy=border | V aresztowano=arrest+IMPERSONAL@passive-with(-no) | O dwóch=two mężczyzn=man+PLURAL .
      also:
        - (T V) (P O) / O V (T P) / P (T V) O / V O (T P) / T O V P
        - T V O P / T O P V / O (T P) V / O T V P / P V O T
    what-was-done.3:
      say: S biblioteka=library | V zostanie=become:zostać+FUTURE>PASSIVE@passive-with(zostać) | Vb odbudowana=rebuild+PARTICIPLE | T w=in przyszłym=next:przyszły roku=year .
      also: (S T) V Vb / T (V Vb) S / S V T Vb / S Vb V T
      not: odbudowana > odbudować @form-needed(PARTICIPLE) / odbudowany / odbudowane @adjective-agrees
    what-was-done.4:
      say: P w=in jaskini=cave | V odkryto=discover+IMPERSONAL@passive-with(-to) | O rzadkiego=rare pająka=spider+ACCUSATIVE .
      also: V (P O) / O V P
      not: odkryto rzadkiego pająka > odkryto rzadki pająk @object-case(ACCUSATIVE) / został odkryto rzadkiego pająka @word-not-needed(został) / odkryto rzadki pająka @adjective-agrees
    what-was-done.5:
      say: V nie=not zostaliśmy=become:zostać+we>PASSIVE+we@passive-with(zostać) | Vb ostrzeżeni=warn+PARTICIPLE | O przed=about:przed ryzykiem=risk .
      also:
        - O V Vb
        - V O Vb
      not: ostrzeżeni > ostrzegli / ostrzec @form-needed(PARTICIPLE) / ostrzeżony @adjective-agrees
    people-in-general.1:
      say: P w=in Indiach=india | M do=for:do gotowania=cook+VERBAL_NOUN | V używa=use się=IMPERSONAL>people@people-in-general-with(się) | O wielu=many różnych=different przypraw=spice+PLURAL .
      also:
        - P V (M O) / M (P V) O / O V (P M)
        - w Indiach do gotowania używają wielu różnych przypraw.
        - w Indiach używają wielu różnych przypraw do gotowania.
        - w Indiach używają do gotowania wielu różnych przypraw.
      not: używa się > używają się / używać się / używam się @people-in-general-with(używa_się)
    people-in-general.2:
      say: S ludzie=people@people-in-general-with(ludzie) | V marnują=waste | O ogromne=huge ilości=amount+PLURAL jedzenia=food+GENITIVE .
      also: O V S
    people-in-general.3:
      say: V nie=not należy=should:należy+one-general@people-in-general-with(należy) | Vb wierzyć=believe | O w=in każdy=every nagłówek=headline .
      also:
        - nie w każdy nagłówek należy wierzyć.
        - O V Vb
      not: należy wierzyć > należy wierzy @one-verb-changes / należą wierzyć @word-never-changes(należy) / należy jeden wierzyć @word-not-needed(jeden)
    people-in-general.4:
      say: M jak=how | X@clitic-second się=IMPERSONAL>people@people-in-general-with(się) | P tutaj=here | T zwykle=normally | V świętuje=celebrate | O ślub=wedding ?
      also:
        - M ((X P T) V / (P T V-X) / X (P V T / T V P)) O
        - M ((P T) X V O / X V (P T) O / X T V O P / T V X O P)
    people-in-general.5:
      say: P w=in nadmorskich=coastal wioskach=village+PLURAL | T na_ogół=generally | V je=eat się=IMPERSONAL>people@people-in-general-with(się) | O więcej=more ryb=fish+PLURAL .
      also:
        - T P V O / P V T O / T (V O) P / O V T P
        - w nadmorskich wioskach na ogół jedzą więcej ryb.
        - w nadmorskich wioskach jedzą na ogół więcej ryb.
        - T V P O
        - na ogół w nadmorskich wioskach jedzą więcej ryb.
        - w wioskach nadmorskich na ogół je się więcej ryb.
        - w wioskach nadmorskich je się na ogół więcej ryb.
        - w nadmorskich wioskach na ogół się je więcej ryb.
      not: je się > jedzą się / jeść się / jem się @people-in-general-with(je_się)
    story.1:
      say: S ludzie=people | T rzadko=rarely | V czytają=read | O poważne=serious artykuły=article Leo=leo o=about gospodarce=economy .
    story.2:
      say: T pewnego_dnia=one-day | S Leo=leo>he | V wspina=climb się=REFLEXIVE | P na=on drzewo=tree , | L2 żeby=so-that | V2 uratować=rescue | O2 papugę=parrot , | L3 i=and | V3 nie=not może=can | V3b zejść=descend .
      clauses: 3=main
    story.3:
      say: S papuga=parrot | V leci=fly | P do=to domu=home , | L2 a=but:a | S2 Leo=leo | V2 zostaje=PASSIVE uratowany=rescue | M2 przez=by strażaków=firefighter .
      clauses: 2=main
    story.4:
      say: T następnego=next ranka=morning:ranek | S jego=his zdjęcie=photo | V zostaje=PASSIVE wydrukowane=print | P w=in każdej=every gazecie=newspaper .
    story.5:
      say: T po=after dziesięciu=ten latach=year | Tb w_końcu=finally | V jestem=be+i | C celebrytą=celebrity !
  questions:
    - O czym są artykuły Leo? | O gospodarce. | O dzikich zwierzętach. | O sławnych ludziach.
    - Co się dzieje z papugą? | Leci do domu. | Łapią ją strażacy. | Zostaje na drzewie.

guessing:
  title: Domysły
  patterns:
    what-may-be:
      name: Co może być prawdą
      shape:
        - S może być C
        - S może nie Vb+ć
      notes: possibility-with(móc) one-verb-changes
      forms:
        - są → mogą być
        - nie dotrzemy → możemy nie dotrzeć
    must-or-seems:
      name: Co musi być prawdą lub na nią wygląda
      shape:
        - S musi być C
        - S wydaje się C
      notes: deduction-with(musieć) seeming-with(wydawać_się)
  sentences:
    what-may-be.1:
      say: S klucze=key+PLURAL | V mogą=may@possibility-with(móc) | Vb być=be | P w=in twoim=your plecaku=backpack .
      also: P V Vb S
      not: mogą być > mogą są @one-verb-changes / móc być @verb-agrees / umieją być @word-for-this-sense(móc,umieć)
    what-may-be.2:
      say: V może=may@possibility-with(móc) | S pani=you:pani+POLITE | Vb mieć=have | O lekką=mild infekcję=infection .
      also: S V Vb O / V Vb S O
    what-may-be.3:
      say: T [ dziś=today:dziś>tonight ] wieczorem=evening>tonight | V może=may@possibility-with(móc) | Vb@second-verb-follows być=exist | S@new-subject-last śnieżyca=snowstorm .
      also: V (T Vb) S / V Vb S T / S V Vb T
      not: może być > można być @word-for-this-sense(może,można) / mogą być / móc być @verb-agrees
    what-may-be.4:
      say: V nie=not jedzcie=eat+IMPERATIVE+PLURAL | O tych=that:ten grzybów=mushroom+PLURAL , | L2 [ bo=because ] | V2 mogą=may+they@possibility-with(móc) | V2b być=be | C2 trujące=poisonous .
      also: O V , L2 V2 V2b C2
      not: mogą być > mogą są @one-verb-changes / można być @word-for-this-sense(mogą,można) / mogą @word-needed(być)
    what-may-be.5:
      say: V możemy=may+we@possibility-with(móc) | Vb nie=not@negation-before-denied dotrzeć=reach | P do=to portu=harbor | T przed=before zachodem_słońca=sunset .
      also:
        - (T V) Vb P / V Vb T P / P V Vb T
        - (T P) V Vb
    must-or-seems.1:
      say: V musi=must-deduction@deduction-with(musieć) | S pani=you:pani+POLITE | Vb być=be | C bardzo=very dumna=proud | M z=of córki=daughter .
      also:
        - (V S) Vb (C M)
        - V Vb S C M
      not: musi pani być > musi pani jest @one-verb-changes / musisz pani być @verb-agrees / trzeba pani być @word-for-this-sense(musi,trzeba)
    must-or-seems.2:
      say: S pani_Novak=ms-novak | V wydaje=seem@seeming-with(wydawać_się) się=REFLEXIVE | C zadowolona=satisfied | M z=with moich=my postępów=progress+PLURAL .
      also: S V M C / M S V C
      not: wydaje się zadowolona > wydaje zadowolona @reflexive-verb(się) / wydaje się zadowolony @adjective-agrees / wydaje siebie zadowolona @word-for-this-sense(się,siebie)
    must-or-seems.3:
      say: P w=in tych=this obliczeniach=calculation+PLURAL | V musi=must-deduction@deduction-with(musieć) | Vb@second-verb-follows być=exist | S@new-subject-last [ jakiś=some:jakiś ] błąd=mistake .
      also: V Vb (S P) / S V Vb P
    must-or-seems.4:
      say: S ceny=price+PLURAL | P w=in tym=this hotelu=hotel | V wydają=seem@seeming-with(wydawać_się) się=REFLEXIVE | C rozsądne=reasonable .
      also: P S V C / S V (P C)
      not: wydają się > wydają @reflexive-verb(się) / wydaje się / wydawać się @verb-agrees
    must-or-seems.5:
      say: S ta=this bransoletka=bracelet | V jest=be | C bardzo=very tania=cheap , | L2 więc=so | V2 musi=must-deduction@deduction-with(musieć) | V2b być=be | C2 podrobiona=fake .
      clauses: 2=main
      also:
        - S V C , V2 (L2 V2b) C2
        - S V C , V2 V2b C2 ~L2
    story.1:
      say: S Sara=sara | V wraca=return:wracać>come | P do=to domu=home | L2 i=and | V2 znajduje=find:znajdować | P2 na=on stole=table | O2 dziwny=strange czarny=black przedmiot=object .
      clauses: 2=main
    story.2:
      say: V myśli=think+she , | L2 że=that-clause | S2 to=it | V2 może=may | V2b być=be | C2 kamień=rock | M2 na=for:na lekcję=lesson Omara=omar o=about wulkanach=volcano .
      clauses: 2=O
    story.3:
      say: S to=this:to | V musi=must-deduction | Vb mieć=have>be | O z=about:z milion=million lat=year !
    story.4:
      say: S Omar=omar | V wydaje=seem się=REFLEXIVE | C zakłopotany=embarrassed | L2 i=and | M2 po_cichu=quietly:po_cichu | V2 stawia=put:stawiać | P2 na=on tym=it | O2 świeczkę=candle:świeczka .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V całuje=kiss | O go=he | L2 i=and | M2 dzielnie=bravely | V2 zjada=eat:zjadać | O2 kawałek=piece swojego=her:swój tortu=cake urodzinowego=birthday:urodzinowy .
      clauses: 2=main
  questions:
    - Czym według Sary jest ten przedmiot? | Kamieniem. | Czapką. | Zabawką.
    - Czym ten przedmiot jest naprawdę? | Tortem. | Lampą. | Bochenkiem chleba.

obstacles:
  title: Przeszkody
  patterns:
    too-or-enough:
      name: Za dużo albo w sam raz
      shape:
        - S jest za C dla M
        - S jest wystarczająco C , żeby V+ć
      notes: too-much-with(za) enough-with(wystarczająco) verb-form-after(żeby,INFINITIVE)
      forms:
        - wąski → za wąski
        - plastik → za dużo plastiku
    against-expectation:
      name: Co jest prawdą mimo wszystko
      shape:
        - chociaż S V … , S V
        - S V , mimo że V …
      notes: although-with(chociaż) although-with(mimo_że)
  sentences:
    too-or-enough.1:
      say: S ta=this ulica=street | V jest=be | C za=too@too-much-with(za) wąska=narrow | M dla=for autobusu=bus .
      also:
        - M S V C / S V M C
        - S M V C
      not: za wąska > za dużo wąska @word-not-needed(dużo) / wąska za @word-before-word(za,wąska) / za wąski @adjective-agrees
    too-or-enough.2:
      say: S [ ten=this ] nóż=knife | V nie=not jest=be | C wystarczająco=enough@enough-with(wystarczająco) ostry=sharp , | L2 żeby=so-that | V2 pokroić=cut+INFINITIVE | O2 ananasa=pineapple .
      also:
        - S V C , L2 O2 V2
        - ten nóż nie jest ostry wystarczająco, żeby pokroić ananasa.
      not: żeby pokroić > pokroić @word-needed(żeby) / do pokroić @purpose-with(żeby) / żeby pokroi @verb-form-after(żeby,INFINITIVE)
    too-or-enough.3:
      say: V nie=not mam=have+i | O dość=enough:dość@enough-with(dość) cierpliwości=patience+GENITIVE , | L2 żeby=so-that | V2 grać=play+INFINITIVE | O2 w=in szachy=chess .
      also:
        - V O V2 O2 ~L2
        - L2 V2 O2 , V O
    too-or-enough.4:
      say: P w=in oceanie=ocean | V jest=exist | S@new-subject-last za=too@too-much-with(za) dużo=much plastiku=plastic+GENITIVE .
      also:
        - V (S P) / S V P
        - za dużo jest plastiku w oceanie.
        - plastiku w oceanie jest za dużo.
        - w oceanie plastiku jest za dużo.
        - w oceanie za dużo jest plastiku.
      not: za dużo plastiku > za dużo plastik @number-takes-form(dużo,GENITIVE) / za plastiku @word-needed(dużo) / za bardzo plastiku @word-for-this-sense(dużo,bardzo)
    too-or-enough.5:
      say: X [ czy=QUESTION ] | S pani=your:pani+POLITE syn=son | V jest=be | C wystarczająco=enough@enough-with(wystarczająco) duży=big>old , | L2 żeby=so-that | V2 podróżować=travel+INFINITIVE | M2 samodzielnie=alone:samodzielnie ?
      also:
        - X S V C , L2 M2 V2
        - czy syn pani jest wystarczająco duży, żeby podróżować samodzielnie?
    against-expectation.1:
      say: L2 chociaż=although@although-with(chociaż) | S2 ścieżka=path | V2 była=be+PAST | C2 stroma=steep , | V dotarliśmy=reach+PAST+we | P na=to:na szczyt=top .
      also:
        - V P , L2 S2 V2 C2
        - L2 S2 V2 C2 , P V
      not: chociaż > mimo / pomimo / wbrew @although-with(chociaż)
    against-expectation.2:
      say: L2 chociaż=although@although-with(chociaż) | V2 [ jest=be+she ] | C2 utalentowana=talented , | V nie=not ma=have+she | O [ zbyt=too:zbyt ] dużo=much pewności_siebie=confidence .
      also:
        - V O , L2 V2 C2
        - mimo że jest utalentowana, nie ma zbyt dużo pewności siebie.
        - nie ma zbyt dużo pewności siebie, mimo że jest utalentowana.
      not: chociaż jest > mimo jest / wbrew jest @although-with(chociaż) / chociaż że jest @word-not-needed(że)
    against-expectation.3:
      say: V kocham=love+i | O swój=my:swój zawód=profession , | L2 chociaż=although@although-with(chociaż) | T2 często=often | V2 jest=be | C2 stresujący=stressful .
      also: V O , L2 V2 T2 C2 / L2 (T2 V2) C2 , V O
    against-expectation.4:
      say: L2 chociaż=although@although-with(chociaż) | T2 często=often | X2 się=REFLEXIVE | V2 kłócą=argue+they , | V szanują=respect-verb+they | X się=REFLEXIVE>each-other | M nawzajem=each-other .
      also:
        - L2 (T2 (X2 V2) / V2 X2 T2 / X2 T2 V2) , (V X M / M X V / M V X)
        - (V X M / M X V / M V X) , L2 (T2 (X2 V2) / V2 X2 T2 / X2 T2 V2)
        - L2 (T2 (X2 V2) / V2 X2 T2 / X2 T2 V2) , V X / V X , L2 (T2 (X2 V2) / V2 X2 T2 / X2 T2 V2) ~M
    against-expectation.5:
      say: V poznał=recognize+PAST+he | O mnie=i , | L2 mimo=despite>although@although-with(mimo_że) że=that-clause | V2 miałem=have+PAST+i>wear+i | P2 [ na=on głowie=head ] | O2 kask=helmet .
      also: V O , L2 (V2 O2 P2 / P2 V2 O2) / L2 (V2 (P2 O2) / P2 V2 O2) , V O
      not: mimo że > mimo @word-needed(że) / nawet że / mimo czy @although-with(mimo_że)
    story.1:
      say: S restauracja=restaurant Toma=tom | V jest=be | C za=too mała=small | M na=for:na przyjęcie=party urodzinowe=birthday:urodzinowy Niny=nina .
    story.2:
      say: L2 chociaż=although | S2 Tom=tom>he | V2 ma=have | O2 dość=enough:dość jedzenia=food | R2 dla=for wszystkich=everyone , | V ma=have+he | O tylko=only dwanaście=twelve krzeseł=chair .
    story.3:
      say: L2 chociaż=although | S2 pan_Silva=mr-silva | V2 nie_znosi=hate | O2 głośnej=loud muzyki=music , | M wspaniałomyślnie=generously:wspaniałomyślnie | V udostępnia=offer:udostępniać+he | O swój=his:swój ogród=garden .
    story.4:
      say: T o=at:o północy=midnight | S studenci=student | V są=be | C zbyt=too:zbyt zmęczeni=tired , | L2 żeby=so-that | V2 tańczyć=dance , | L3 i=and | S3 muzyka=music | V3 milknie=stop:milknąć .
      clauses: 3=main
    story.5:
      say: V poproszę=ask-request+i>please | O jeszcze=more:jeszcze tylko=only jedną=one piosenkę=song , | L2 i_to=and:i_to | M2@fragment-alone trochę=a-little głośniej=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Czego Tom ma za mało? | Krzeseł. | Jedzenia. | Talerzy.
    - Kto o północy chce więcej muzyki? | Pan Silva. | Nina. | Studenci.
