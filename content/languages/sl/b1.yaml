people-and-things:
  title: Ljudje in stvari
  patterns:
    one-who-does:
      name: Opis po tem, kaj kdo ali kaj počne
      shape:
        - S V O , ki V O
        - S , ki V P , je C
      notes: relative-with(ki) word-never-changes(ki) relative-after-noun
    thing-acted-on:
      name: Opis stvari po tem, kaj kdo z njo naredi
      shape:
        - S , ki ga je S V+l , je C
        - V O , ki ste ga V+li
      notes: relative-with(ki) pronoun-repeats-noun(ga) clitic-cluster
      forms:
        - dokument → ki ga
        - pita → ki jo
        - spominki → ki jih
  sentences:
    one-who-does.1:
      say: V poznam=know-person+i | O mehanika=mechanic , | S2 ki=RELATIVE@relative-with(ki) | V2 popravlja=repair:popravljati | O2 stare=old motorje=motorcycle .
      clauses: 2=in-O
      also:
        - V O , S2 O2 V2
        - O , S2 V2 O2 , V / O V , S2 V2 O2
      not: ki > kdo / kaj @relative-with(ki) / ki on @word-not-needed(on)
    one-who-does.2:
      say: S ženska=woman , | S2 ki=RELATIVE@word-never-changes(ki) | V2 živi=live | P2 zgoraj=upstairs , | V je=be | C arhitektka=architect:arhitektka .
      clauses: 2=in-S
      also:
        - S , S2 P2 V2 , V C / C V S , S2 V2 P2
        - C V S , S2 P2 V2
        - ženska zgoraj je arhitektka.
      not: ki > kdo / kar @relative-with(ki) / ki ona @word-not-needed(ona)
    one-who-does.3:
      say: X [ ali=QUESTION ] | V je=be | S to=this | C trajekt=ferry , | S2 ki=RELATIVE@relative-with(ki) | V2 pelje=go:peljati | P2 na=to:na otok=island ?
      clauses: 2=in-C
      also: S V C , S2 V2 P2
    one-who-does.4:
      say: V potrebujemo=need+we | O prostovoljce=volunteer+PLURAL , | S2 ki=RELATIVE@word-never-changes(ki) | M2 tekoče=fluently | V2 govorijo=speak | O2 dva=two jezika=language+DUAL .
      clauses: 2=in-O
      also:
        - V O , S2 (M2 V2 O2)
        - O , S2 (M2 V2 O2) , V / O V , S2 (M2 V2 O2)
      not: ki tekoče govorijo > kdo tekoče govorijo @relative-with(ki) / ki tekoče govori @verb-agrees / ki oni tekoče govorijo @word-not-needed(oni)
    one-who-does.5:
      say: S [ moji=my ] sosedje=neighbor+PLURAL | V imajo=have | O kužka=puppy , | S2 ki=RELATIVE@relative-with(ki) | V2 laja=bark | T2 vso=all noč=night .
      clauses: 2=in-O
      also:
        - S V O , S2 T2 V2
        - O , S2 (V2 T2) , V S
    thing-acted-on.1:
      say: S pita=pie , | L2 ki=RELATIVE | O2 jo=it:ona@pronoun-repeats-noun(jo) | V2b je=PAST | V2@verb-before-new-subject spekel=bake | S2@new-subject-last Tom=tom , | V je=be | C slastna=delicious .
      clauses: 2=in-S
      also: S , L2 O2 V2b S2 V2 , V C / C V S , L2 O2 V2b (S2 V2)
      not: ki jo je > ki je @pronoun-repeats-noun(jo) / ki ga je @noun-gender(pita,FEMININE) / ki je jo @word-before-word(jo,je)
    thing-acted-on.2:
      say: V ne=not morem=can+i | Vb odpreti=open | O dokumenta=document , | L2 ki=RELATIVE | V2b ste=PAST+you+POLITE | O2 ga=it:on@pronoun-repeats-noun(ga) | V2@verb-after-clitics poslali=send .
      clauses: 2=in-O
      also:
        - O , L2 V2b O2 V2 , V Vb
        - Vb V O , L2 V2b O2 V2
      not: ste ga > ste @pronoun-repeats-noun(ga) / ga ste @word-before-word(ste,ga) / ste jo @noun-gender(dokument,MASCULINE)
    thing-acted-on.3:
      say: S Sara=sara | V nosi=wear | O ogrlico=necklace , | L2 ki=RELATIVE | R2 ji=she+DATIVE@word-before-word(ji,jo) | O2 jo=it:ona@pronoun-repeats-noun(jo) | V2b je=PAST | V2@verb-before-new-subject podaril=give:podariti | S2@new-subject-last Omar=omar .
      clauses: 2=in-O
      also:
        - S V O , L2 R2 O2 V2b S2 V2
        - O , L2 R2 O2 V2b (V2 S2) , (S V)
    thing-acted-on.4:
      say: S računovodja=accountant , | L2 ki=RELATIVE | V2b sva=PAST+we+DUAL | O2 ga=he@pronoun-repeats-noun(ga) | V2@verb-after-clitics zaposlili=hire@verb-agrees-gender , | V je=be | C zelo=very zanesljiv=reliable .
      clauses: 2=in-S
      also: C V S , L2 V2b O2 V2
      not: sva ga > sva @pronoun-repeats-noun(ga) / ga sva @word-before-word(sva,ga) / sva mu @object-case(ACCUSATIVE)
    thing-acted-on.5:
      say: P kje=where | V so=be | S spominki=souvenir+PLURAL , | L2 ki=RELATIVE | V2b si=PAST+you | O2 jih=they@pronoun-repeats-noun(jih) | V2@verb-after-clitics kupil=buy ?
      clauses: 2=in-S
      not: si jih > si @pronoun-repeats-noun(jih) / si ga @word-agrees-with(jih,spominki) / jih si @word-before-word(si,jih)
    story.1:
      say: S Mia=mia | V ne=not najde=find | O rokavic=glove , | L2 ki=RELATIVE | O2 jih=they | V2b je=PAST | V2 spletla=knit+she | T2 prejšnjo=last-previous zimo=winter .
      clauses: 2=in-O
    story.2:
      say: V vpraša=ask+she | O gospoda_Silvo=mr-silva , soseda=neighbor , | S2 ki=RELATIVE | V2 opazi=notice | O2 vse=everything .
      clauses: 2=in-O
    story.3:
      say: V poznam=know-person+i | O tatico=thief:tatica , | S2 ki=RELATIVE | V2 krade=steal:krasti | O2 mehke=soft , tople=warm stvari=thing .
      clauses: 2=in-O
    story.4:
      say: P v=in njegovi=his kleti=basement | Pb na=on rokavicah=glove | V@verb-before-new-subject spijo=sleep | S@new-subject-last trije=three drobni=tiny mucki=kitten .
    story.5:
      say: S Mia=mia | V odpusti=forgive | R njihovi=their mami=mother | L2 in=and | R2 ji=she+DATIVE | V2 prinese=bring | O2 še=also:še šal=scarf .
      clauses: 2=main
  questions:
    - Kje so rokavice? | V kleti. | Na vrtu. | Pod posteljo.
    - Kaj Mia prinese mami mački? | Šal. | Malo mleka. | Blazino.

arrangements:
  title: Dogovori
  patterns:
    real-condition:
      name: Kaj se zgodi pod nekim pogojem
      shape:
        - če bo S V+l , bo V+l O
        - V O , če S V
      notes: condition-with(če) future-with(bo) clitic-second
      forms:
        - Odpovedala bova piknik. → Če bo deževalo, bova odpovedala piknik.
    exception-or-requirement:
      name: Edina izjema ali zahteva
      shape:
        - S V , razen če S V
        - S V , če le V
      notes: unless-with(razen_če) as-long-as-with(če_le) clitic-second
      forms:
        - Nujno bo. → razen če bo nujno
        - Čist je. → če je le čist
  sentences:
    real-condition.1:
      say: L2 če=if@condition-with(če) | V2b bo=FUTURE | T2 jutri=tomorrow | V2@verb-after-clitics deževalo=rain-verb , | Vb bova=FUTURE+we+DUAL | V odpovedala=cancel | O piknik=picnic .
      also:
        - L2 V2b (T2 V2) , Vb (V O) / (V Vb O / O Vb V) , L2 V2b (T2 V2)
        - O Vb , L2 V2b (T2 V2) , V
        - jutri bova odpovedala piknik, če bo deževalo.
        - če bo deževalo, bova jutri odpovedala piknik.
      not: bova odpovedala > odpovedala bova @clitic-second / bova odpovedati @verb-form-after(bova,PARTICIPLE) / odpovedala @word-needed(bova)
    real-condition.2:
      say: L2 če=if@condition-with(če) | X2 se=REFLEXIVE | V2 prijavite=register+you+POLITE | T2 danes=today , | Vb boste=FUTURE+you+POLITE | V dobili=get | O popust=discount .
      also: L2 X2 (V2 T2) , Vb (V O) / (V Vb O / O Vb V) , L2 X2 (V2 T2)
      not: če se prijavite > če prijavite se @clitic-second / ali se prijavite @word-for-this-sense(če,ali) / če se prijaviti @verb-agrees
    real-condition.3:
      say: T takoj=immediately | O me=i | V@verb-after-clitics pokličite=call+IMPERATIVE+POLITE , | L2 če=if@condition-with(če) | X2 se=REFLEXIVE | S2 bolečina=pain | V2 poslabša=become:poslabšati_se+bad .
      also:
        - V O T , L2 X2 (S2 V2) / T O V , L2 X2 V2 S2 / L2 X2 (S2 V2) , O (T V)
        - L2 X2 (S2 V2) , V O T / L2 X2 (S2 V2) , T O V
    real-condition.4:
      say: L2 če=if@condition-with(če) | V2b bo=FUTURE | S2 Leo=leo | V2 dobil=get | O2 vizum=visa , | Vb bo=FUTURE | V odletel=fly:odleteti+he | P v=to:v Indijo=india .
      also:
        - L2 V2b S2 (V2 O2) , Vb (V P) / (V Vb P / P Vb V) , L2 V2b S2 V2 O2
        - Leo bo odletel v Indijo, če bo dobil vizum.
        - če bo dobil vizum, bo Leo odletel v Indijo.
        - Leo bo, če bo dobil vizum, odletel v Indijo.
        - Leo bo v Indijo odletel, če bo dobil vizum.
        - v Indijo bo Leo odletel, če bo dobil vizum.
        - L2 V2b V2 S2 O2 , Vb V P
      not: če bo Leo dobil > če Leo bo dobil @clitic-second / če bo Leo dobiti @verb-form-after(bo,PARTICIPLE) / ali bo Leo dobil @word-for-this-sense(če,ali)
    real-condition.5:
      say: X [ ali=QUESTION ] | Xb lahko=can:lahko | V dobim=get+i | O denar=money>refund | P nazaj=back>refund , | L2 če=if@condition-with(če) | E2 [ mi=i+DATIVE ] | S2 sandali=sandal+PLURAL | V2 ne=not ustrezajo=fit ?
      also:
        - X Xb (V O P / V P O / O V P) , L2 E2 (S2 V2) / L2 E2 S2 V2 , X Xb (V O P / V P O / O V P)
        - X O Xb V P , L2 E2 (S2 V2) / L2 E2 S2 V2 , X O Xb V P / X Xb , L2 E2 S2 V2 , V O P
        - X V O P , L2 E2 S2 V2 ~Xb
    exception-or-requirement.1:
      say: X ne=not | Vb@clitic-cluster bom=FUTURE+i | O te=you | V@verb-after-clitics klicala=call:klicati , | L2 razen=unless@unless-with(razen_če) če=if | V2 bo=be+FUTURE | C2 nujno=urgent .
      also:
        - L2 V2 C2 , O X Vb V / V O X Vb , L2 V2 C2
        - L2 V2 C2 , X Vb O V
      not: razen če bo nujno > razen bo nujno @word-needed(če) / če razen bo nujno @fixed-expression(razen_če) / razen če nujno bo @clitic-second
    exception-or-requirement.2:
      say: X lahko=may-allowed:lahko | Xb si=REFLEXIVE | V izposodiš=borrow+you | O moj=my kombi=van , | L2 če=if>as-long-as | V2b boš=FUTURE+you | X2 [ le=only:le>as-long-as@as-long-as-with(če_le) ] | M2 previdno=carefully | V2@verb-after-clitics vozila=drive .
      also:
        - (X Xb V O / O Xb X V) , L2 (V2b X2) (M2 V2) / L2 (V2b X2) (M2 V2) , (Xb X) V O
        - (V Xb X O / X Xb O V) , L2 (V2b X2) (M2 V2) / L2 (V2b X2) (M2 V2) , Xb (X O) V
        - lahko si izposodiš moj kombi, le če boš previdno vozila.
        - lahko si izposodiš moj kombi, le če boš vozila previdno.
        - moj kombi si lahko izposodiš, le če boš previdno vozila.
        - moj kombi si lahko izposodiš, le če boš vozila previdno.
      not: če boš > če @word-needed(boš) / boš če @linker-first / ali boš @word-for-this-sense(če,ali)
    exception-or-requirement.3:
      say: Vb ne=not bova=FUTURE+we+DUAL | V dobila=get | O mize=table , | L2 razen=unless@unless-with(razen_če) če=if | V2 imava=have+we+DUAL | O2 rezervacijo=reservation .
      also: O Vb V , L2 V2 O2 / L2 V2 O2 , (Vb V O / O Vb V)
      not: razen če > razen @word-needed(če) / brez če @unless-with(razen_če) / če razen @fixed-expression(razen_če)
    exception-or-requirement.4:
      say: S vsak=every>any hostel=hostel | V je=be | C v_redu=fine-acceptable , | L2 če=if>as-long-as | V2 je=be+it | X2 [ le=only:le>as-long-as@as-long-as-with(če_le) ] | C2 čist=clean .
      also:
        - (S V C / C V S) , L2 (V2 X2) C2 / L2 (V2 X2) C2 , V (S C)
        - S , L2 (V2 X2) C2 , V C / S V , L2 (V2 X2) C2 , C / L2 (V2 X2) C2 , V C S
    exception-or-requirement.5:
      say: S orkester=orchestra | Vb bo=FUTURE | V igral=play-music | P na_prostem=outdoors , | L2 razen=unless@unless-with(razen_če) če=if | V2 bo=be+FUTURE>exist | S2@existing-thing-after-verb nevihta=storm .
      also:
        - L2 V2 S2 , Vb S V P / (S Vb P V / P Vb S V) , L2 V2 S2
        - S Vb , L2 V2 S2 , V P / L2 V2 S2 , Vb V S P / P Vb V S , L2 V2 S2
      not: razen če > razen @word-needed(če) / brez če @unless-with(razen_če) / razen ali @word-for-this-sense(če,ali)
    story.1:
      say: L2 če=if | V2b boš=FUTURE+you | T2 v=on:v soboto=saturday | V2 pazila=babysit | O2 na=on otroka=child>babysit , | R ti=you+DATIVE | Vb bom=FUTURE+i | V skuhal=cook:skuhati | O večerjo=dinner .
    story.2:
      say: S Nina=nina | V okleva=hesitate , | L2 ker=because | X2 se=REFLEXIVE | T2 še_vedno=still | V2 spominja=remember:spominjati_se+she | O2 njegove=his grozne=horrible zeljne=cabbage:zeljen juhe=soup .
    story.3:
      say: S s=with>and+i Saro=sara | Vb bova=FUTURE+DUAL@dual-for-two | V zamudila=miss-event | O džezovski=jazz:džezovski koncert=concert , | L2 če=if>unless | R2 nama=we:midva+DATIVE | V2 ne=not pomagaš=help+you .
    story.4:
      say: V pridem=come+i@present-for-future , | L2 če=if>as-long-as | X2 le=only:le>as-long-as | V2 obljubiš=promise+you , | L3 da=that-clause | V3b ne=not boš=FUTURE | V3 kuhal=cook !
      clauses: 3=O2
    story.5:
      say: T v=on:v soboto=saturday | S Omar=omar | V naroči=order | O pico=pizza , | S2 njegova=his hčerka=daughter | L2 pa=and:pa+CONTRAST | X2 se=REFLEXIVE | R2 Nini=nina | M2 prisrčno=warmly | V2 zahvali=thank .
      clauses: 2=main
  questions:
    - Kam želita iti Omar in Sara? | Na koncert. | Na poroko. | V restavracijo.
    - Kaj mora obljubiti Omar? | Da ne bo kuhal. | Da ne bo zamudil. | Da ne bo pel.

what-happened:
  title: Kaj se je zgodilo
  patterns:
    background-and-event:
      name: Kaj se je dogajalo, ko se je nekaj zgodilo
      shape:
        - V+l sem O , ko je V+l S
        - medtem ko je S V+l , je S V+l
      notes: background-and-event(likati,zazvoniti) imperfective-for-ongoing perfective-for-whole
      forms:
        - likati → zlikati
        - zvoniti → zazvoniti
        - ustavljati se → ustaviti se
    before-after-doing:
      name: Eno dejanje pred drugim ali po njem
      shape:
        - V O , preden V O
        - potem ko je V+l O , je S V+l
      notes: before-with(preden) after-with(potem_ko) word-for-this-sense(preden,pred)
  sentences:
    background-and-event.1:
      say: V likal=iron-verb@imperfective-for-ongoing | Vb sem=PAST+i | O srajco=shirt , | L2 ko=when-link | V2b je=PAST | V2@verb-before-new-subject zazvonil=ring-verb@perfective-for-whole | S2@new-subject-last telefon=phone .
      also:
        - (V Vb O / O Vb V) , L2 V2b (V2 S2) / L2 V2b (V2 S2) , Vb (V O)
        - ko sem likal srajco, je zazvonil telefon.
        - telefon je zazvonil, ko sem likal srajco.
        - ko sem likal srajco, je telefon zazvonil.
      not: ko je zazvonil > kdaj je zazvonil @word-for-this-sense(ko,kdaj) / ko zazvonil je @clitic-second / ko zazvonil @word-needed(je)
    background-and-event.2:
      say: S Nina=nina | X si=REFLEXIVE>her | Vb je=PAST | V poškodovala=hurt-injure | O zapestje=wrist , | L2 [ medtem=while ] ko=when-link>while | V2b je=PAST | V2 igrala=play+she@imperfective-for-ongoing | O2 tenis=tennis .
      also:
        - (S X Vb O V / O X Vb S V) , L2 V2b V2 O2 / L2 V2b V2 O2 , X Vb S V O / S X Vb , L2 V2b V2 O2 , V O
        - medtem ko je Nina igrala tenis, si je poškodovala zapestje.
        - L2 V2b V2 O2 , X Vb S O V / S X Vb V O , L2 V2b O2 V2
        - Nina je igrala tenis, ko si je poškodovala zapestje.
      not: medtem ko > med @word-for-this-sense(medtem_ko,med) / med ko @fixed-expression(medtem_ko) / medtem kdaj @fixed-expression(medtem_ko)
    background-and-event.3:
      say: V peljala=drive:peljati_se>cross@imperfective-for-ongoing | Vb sva=PAST+we+DUAL | X se=REFLEXIVE | P čez=across most=bridge , | L2 ko=when-link | V2b je=PAST | V2@verb-before-new-subject ugasnil=stop:ugasniti@perfective-for-whole | S2@new-subject-last motor=engine .
      also:
        - (V Vb X P / P Vb X V) , L2 V2b (V2 S2) / L2 V2b (V2 S2) , Vb X V P
        - ko sva se peljala čez most, je ugasnil motor.
        - ko sva se peljala čez most, je motor ugasnil.
        - motor je ugasnil, ko sva se peljala čez most.
    background-and-event.4:
      say: L2 [ medtem=while ] ko=when-link>while | V2b so=PAST | S2 vsi=everyone | V2 spali=sleep@imperfective-for-ongoing , | Vb je=PAST | P v=into hišo=house | V@verb-before-new-subject vstopil=enter@perfective-for-whole | S@new-subject-last vlomilec=burglar .
      also:
        - L2 V2b S2 V2 , Vb (P V S) / (S Vb (V P) / P Vb (V S)) , L2 V2b S2 V2 / S Vb , L2 V2b S2 V2 , V P
        - S Vb , L2 V2b S2 V2 , P V / P Vb , L2 V2b S2 V2 , V S / L2 V2b V2 S2 , Vb (P V S)
      not: so vsi spali > vsi so spali @clitic-second / je vsi spal @verb-agrees / so vsi spati @auxiliary-forms-tense(so,PAST)
    background-and-event.5:
      say: O kaj=what | Vb ste=PAST+you+POLITE | V delali=do@imperfective-for-ongoing , | L2 ko=when-link | V2b ste=PAST+you+POLITE | V2 zaslišali=hear:zaslišati@perfective-for-whole | O2 eksplozijo=explosion ?
      also:
        - L2 V2b V2 O2 , O Vb V
        - O Vb V , L2 V2b O2 V2
    before-after-doing.1:
      say: V umij=wash+IMPERATIVE | X [ si=REFLEXIVE>your ] | O roke=hand , | L2 preden=before:preden@before-with(preden) | X2 se=REFLEXIVE | V2 dotakneš=touch+you@verb-takes-case(dotakniti_se,GENITIVE) | O2 rane=wound .
      also:
        - O X V , L2 X2 V2 O2 / V X O , L2 X2 O2 V2 / L2 X2 (V2 O2) , X (V O)
        - L2 X2 (V2 O2) , V X O / O X V , L2 X2 O2 V2
      not: preden se dotakneš > pred se dotakneš @word-for-this-sense(preden,pred) / preden se dotakniti @verb-agrees / preden dotakneš se @clitic-second
    before-after-doing.2:
      say: L2 [ potem=after:potem_ko@after-with(potem_ko) ] ko=when-link>after | V2b je=PAST | S2 Mia=mia | V2 razpakirala=unpack | O2 kovček=suitcase , | Vb je=PAST | M malo=a-little>short | V@verb-after-clitics zadremala=nap:zadremati .
      also:
        - L2 V2b S2 O2 V2 , Vb M V
        - potem ko je razpakirala kovček, je Mia malo zadremala.
        - Mia je malo zadremala, potem ko je razpakirala kovček.
        - Mia je, potem ko je razpakirala kovček, malo zadremala.
        - potem ko je kovček razpakirala, je Mia malo zadremala.
        - L2 V2b S2 V2 O2 , Vb V M
      not: potem ko > po / po ko @word-for-this-sense(potem_ko,po) / potem kdaj @fixed-expression(potem_ko)
    before-after-doing.3:
      say: T vedno=always | V preverim=check+i | O napoved=forecast , | L2 preden=before:preden@before-with(preden) | V2 grem=go+i | P2 na=to:na ribolov=fish-verb:ribolov .
      also:
        - (O T V / T O V) , L2 V2 P2 / L2 V2 P2 , (T V O / O T V) / T , L2 V2 P2 , V O
        - (O V T / V T O) , L2 V2 P2 / L2 V2 P2 , T O V
      not: preden grem > pred grem @word-for-this-sense(preden,pred) / prej grem @word-for-this-sense(preden,prej) / preden iti @verb-agrees
    before-after-doing.4:
      say: L2 [ potem=after:potem_ko@after-with(potem_ko) ] ko=when-link>after | X2 se=REFLEXIVE | S2 maslo=butter | V2 stopi=melt@perfective-for-whole , | V dodaj=add+IMPERATIVE | O preostale=other:preostali sestavine=ingredient .
      also:
        - (V O) , L2 X2 (S2 V2) / L2 X2 V2 S2 , V O
        - L2 X2 (S2 V2) , O V
        - ko se maslo stopi, potem dodaj preostale sestavine.
    before-after-doing.5:
      say: O@topic-first o=about pogodbi=agreement | Vb sta=PAST+they+DUAL | V razpravljala=discuss , | L2 preden=before:preden@before-with(preden) | V2b sta=PAST+DUAL | O2 jo=it:ona | V2@verb-after-clitics podpisala=sign .
      also:
        - V Vb O , L2 V2b O2 V2 / L2 V2b O2 V2 , Vb (V O)
        - O Vb , L2 V2b O2 V2 , V
      not: preden sta jo podpisala > pred sta jo podpisala @word-for-this-sense(preden,pred) / preden jo podpisati @verb-agrees / preden jo sta podpisala @word-before-word(sta,jo)
    story.1:
      say: S Leo=leo | Vb je=PAST | M z=with Mio=mia | V čakal=wait | P na=at:na letališču=airport , | L2 ko=when-link | V2b je=PAST | V2 opazil=notice+he | O2 težavo=problem .
    story.2:
      say: L2 preden=before:preden | V2b sem=PAST+i | V2 odšel=leave | P2 od=from:od doma=home , | Vb sem=PAST+i | O potni_list=passport | V spravil=put:spraviti | P na=in:na varno=safe mesto=place:mesto , | L3 ampak=but | P3 kam=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 potem_ko=after:potem_ko | V2b je=PAST | S2 Mia=mia | V2 preiskala=search-through | O2 vso=all njegovo=his prtljago=luggage , | Vb je=PAST | V zavzdihnila=sigh | L3 in=and | V3 sedla=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | Vb je=PAST | T ravno=just:ravno | V klical=call:klicati | O taksi=taxi , | L2 ko=when-link | X2 se=REFLEXIVE | V2b je=PAST | M2 nenadoma=suddenly | V2 zahihitala=giggle+she .
    story.5:
      say: O kaj=what | V držiš=hold+you | P v=in drugi=other roki=hand ?
  questions:
    - Kje je bil potni list? | V Leovi roki. | V Leovi prtljagi. | Pri Leu doma.
    - Kaj je delal Leo, ko se je Mia zahihitala? | Klical je taksi. | Kupoval je karto. | Odpiral je kovček.

goals:
  title: Cilji
  patterns:
    own-purpose:
      name: Kako povemo, čemu kaj počnemo
      shape:
        - S V , da bi V+l O
        - V O , da V O
      notes: purpose-with(da_bi) verb-form-after(bi,PARTICIPLE) verb-agrees-gender
      forms:
        - odpreti → da bi odprl, da bi odprla
        - potrditi → da potrdite
    purpose-for-others:
      name: Ko kaj storimo zaradi drugih
      shape:
        - S V , da bi S lahko V+l
        - S V , da S ne bi V+l
        - V , da bom lahko V+l
      notes: purpose-for-other-with(da) word-never-changes(bi) clitic-second
  sentences:
    own-purpose.1:
      say: S Tom=tom | V varčuje=save-money | O [ denar=money ] , | L2 da=so-that@purpose-with(da_bi) | V2b bi=CONDITIONAL | V2 odprl=open | O2 restavracijo=restaurant .
      also:
        - S O V , L2 V2b V2 O2 / L2 V2b V2 O2 , (S V) O
        - (S V O / O S V) , L2 V2b (V2 O2)
        - da bi Tom odprl restavracijo, varčuje denar.
      not: da bi odprl > za odpreti @purpose-with(da_bi) / da bi odpreti @verb-form-after(bi,PARTICIPLE) / da odprl bi @clitic-second
    own-purpose.2:
      say: V vadim=practice-verb+i>do+i | O jogo=yoga , | L2 da=so-that@purpose-with(da_bi) | V2b bi=CONDITIONAL | V2 zmanjšala=reduce | O2 stres=stress .
      also: (V O) , L2 V2b (V2 O2) / L2 V2b V2 O2 , V O
      not: da bi zmanjšala > za zmanjšati @purpose-with(da_bi) / da zmanjšala @word-needed(bi) / da bi zmanjšal @verb-agrees-gender
    own-purpose.3:
      say: S Nina=nina | X se=REFLEXIVE | M pridno=hard-adv:pridno | V uči=study:učiti_se , | L2 da=so-that@purpose-with(da_bi) | V2b bi=CONDITIONAL | V2 dobila=get | O2 štipendijo=scholarship .
      also:
        - Nina se pridno uči, da dobi štipendijo.
        - S X V M , L2 V2b V2 O2 / L2 V2b V2 O2 , X S (M V)
        - da bi Nina dobila štipendijo, se pridno uči.
        - (S X M V / M X (S V)) , L2 V2b (V2 O2) / S X , L2 V2b V2 O2 , M V
        - da dobi štipendijo, se Nina pridno uči.
        - Nina se uči pridno, da dobi štipendijo.
      not: da bi dobila > za dobiti @purpose-with(da_bi) / da bi dobi @verb-form-after(bi,PARTICIPLE) / da dobila @word-needed(bi)
    own-purpose.4:
      say: V povzpela=climb:povzpeti_se | Vb sva=PAST+we+DUAL | X se=REFLEXIVE | P na=on hrib=hill , | L2 da=so-that@purpose-with(da_bi) | V2b bi=CONDITIONAL | V2 gledala=watch | O2 sončni_vzhod=sunrise .
      also:
        - P Vb X V , L2 V2b V2 O2 / L2 V2b V2 O2 , Vb X V P
        - L2 V2b V2 O2 , Vb X P V / (V Vb X P / P Vb X V) , L2 V2b O2 V2
    own-purpose.5:
      say: V pritisnite=press+IMPERATIVE+POLITE | O zeleni=green gumb=button , | L2 da=so-that@purpose-with(da) | V2 potrdite=confirm+you+POLITE | O2 plačilo=payment .
      also:
        - L2 (V2 O2) , V O / V O , L2 O2 V2
        - O V , L2 (V2 O2)
    purpose-for-others.1:
      say: V govorite=speak+IMPERATIVE+POLITE | M počasi=slowly , | L2 da=so-that@purpose-for-other-with(da) | V2b bom=FUTURE+i | X2 lahko=can:lahko | O2 vse=everything | V2 prevedel=translate .
      also:
        - (V M) , L2 V2b (X2 O2 V2 / X2 V2 O2 / O2 X2 V2) / L2 V2b X2 (O2 V2) , V M
        - (V M) , L2 V2b (O2 V2) ~X2
      not: da bom lahko vse prevedel > za bom lahko vse prevedel @purpose-for-other-with(da) / da bom lahko vse prevesti @verb-form-after(bom,PARTICIPLE) / da lahko vse bom prevedel @clitic-second
    purpose-for-others.2:
      say: S Omar=omar | Vb je=PAST | V zagrnil=close:zagrniti | O zavese=curtain , | L2 da=so-that@purpose-for-other-with(da_bi) | V2b bi=CONDITIONAL | S2 Sara=sara | X2 lahko=can:lahko | V2 spala=sleep .
      also:
        - (S Vb (V O) / O Vb S V) , L2 V2b (S2 X2) V2 / L2 V2b (S2 X2) V2 , Vb S V O
        - S Vb , L2 V2b (S2 X2) V2 , V O / O Vb V S , L2 V2b (S2 X2) V2
      not: bi Sara lahko spala > Sara bi lahko spala @clitic-second / bi Sara lahko spati @verb-form-after(bi,PARTICIPLE) / bi Sara lahko spal @verb-agrees-gender
    purpose-for-others.3:
      say: V držal=hold | Vb bom=FUTURE+i | O lestev=ladder , | L2 da=so-that@purpose-for-other-with(da) | V2b ne=not boste=FUTURE+you+POLITE | V2 padli=fall .
      also: O Vb V , L2 V2b V2 / L2 V2b V2 , Vb (V O) / Vb V O , L2 V2b V2
      not: ne boste padli > boste ne padli @word-before-word(ne,boste) / ne pasti @verb-agrees / ne boste padel @word-agrees-with(padli,boste)
    purpose-for-others.4:
      say: V šepetava=whisper+we+DUAL , | L2 da=so-that@purpose-for-other-with(da) | O2 naju=we:midva+DUAL | S2 otroci=child+PLURAL | V2b ne=not bi=CONDITIONAL | V2 slišali=hear .
      also: V , L2 O2 V2b (V2 S2) / L2 O2 (S2 V2b V2 / V2b V2 S2) , V
    purpose-for-others.5:
      say: V narisala=draw:narisati+she | Vb je=PAST | O diagram=diagram , | L2 da=so-that@purpose-for-other-with(da_bi) | V2b bi=CONDITIONAL | X2 [ lahko=can:lahko ] | S2 vsi=everyone | V2 razumeli=understand .
      also:
        - (V Vb O / O Vb V) , L2 V2b ((X2 S2) V2 / X2 V2 S2) / L2 V2b (X2 S2) V2 , Vb V O
        - narisala je diagram, da lahko vsi razumejo.
        - narisala je diagram, da vsi lahko razumejo.
        - diagram je narisala, da lahko vsi razumejo.
      not: razumeli > razumeti / razumejo @verb-form-after(bi,PARTICIPLE) / razumel @verb-agrees
    story.1:
      say: S Tom=tom | V proda=sell | O kombi=van , | L2 da=so-that | V2b bi=CONDITIONAL | V2 kupil=buy | O2 opremo=equipment | M2 za=for svojo=his:svoj novo=new restavracijo=restaurant .
    story.2:
      say: T prvi=first večer=evening | P v=in soseski=neighborhood | V@verb-before-new-subject ni=be+not>exist+not | S@new-subject-last elektrike=electricity .
    story.3:
      say: S gospod_Silva=mr-silva | V prinese=bring | O sveče=candle , | L2 da=so-that | V2b bi=CONDITIONAL | S2 Tom=tom | X2 lahko=can:lahko | V2 kuhal=cook .
    story.4:
      say: S edino=only-adj razsvetljeno=bright:razsvetljen okno=window v=in ulici=street | T kmalu=soon | V privabi=attract | O radovedno=curious množico=crowd .
    story.5:
      say: T naslednji=next večer=evening | S Tom=tom | O luči=light-lamp | V ugasne=turn-off | M@focus-last sam=self .
  questions:
    - Kaj proda Tom? | Kombi. | Štedilnik. | Stanovanje.
    - Kaj privabi ljudi v restavracijo? | Svetloba v oknu. | Vonj po hrani. | Nizke cene.

passing-it-on:
  title: Od ust do ust
  patterns:
    reporting-statements:
      name: Kako povemo, kaj je kdo rekel
      shape:
        - S je rekel , da S V O
        - S pravi , da V C
      notes: that-clause-with(da) reported-tense-stays clitic-second
      forms:
        - »Izčrpana sem.« → Rekla je, da je izčrpana.
        - »Let bo imel zamudo.« → Sporočili so, da bo imel let zamudo.
    question-inside:
      name: Vprašanje znotraj povedi
      shape:
        - S V , kje V S
        - S V , ali V S C
      notes: indirect-question-with(ali) question-word-first reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S Sara=sara | Vb je=PAST | V rekla=say , | L2 da=that-clause | V2 je=be+she@reported-tense-stays | C2 izčrpana=exhausted .
      clauses: 2=O
      also: L2 V2 C2 , Vb (V S) / V Vb S , L2 V2 C2
      not: da je izčrpana > da izčrpana je @clitic-second / ki je izčrpana @word-for-this-sense(da,ki) / da izčrpana @word-needed(je)
    reporting-statements.2:
      say: S najemodajalec=landlord | R mi=i+DATIVE | Vb je=PAST | V povedal=tell , | L2 da=that-clause | S2 najemnina=rent-noun | V2 vključuje=include@reported-tense-stays | O2 elektriko=electricity .
      clauses: 2=O
      also:
        - S R Vb V , L2 V2 S2 O2
        - L2 S2 V2 O2 , R Vb (V S) / S R Vb V , L2 S2 O2 V2 / V R Vb S , L2 S2 V2 O2
      not: mi je > me je @receiver-case(DATIVE) / je mi @word-before-word(mi,je) / mi @word-needed(je)
    reporting-statements.3:
      say: S Nina=nina | V pravi=say:praviti , | L2 da=that-clause@that-clause-with(da) | V2 je=be+she | C2 alergična=allergic | M2 na=to:na arašide=peanut .
      clauses: 2=O
      also:
        - S V , L2 V2 M2 C2
        - L2 V2 C2 M2 , V S
      not: da je > je @word-needed(da) / da biti @verb-agrees / ki je @word-for-this-sense(da,ki)
    reporting-statements.4:
      say: V rekel=tell:reči | Vb si=PAST+you | R [ mi=i+DATIVE ] , | L2 da=that-clause | S2 omaka=sauce | V2 ni=be+not@reported-tense-stays | C2 pekoča=spicy !
      clauses: 2=O
      also: L2 S2 V2 C2 , Vb R V
    reporting-statements.5:
      say: S letalska_družba=airline | Vb je=PAST | V sporočila=announce , | L2 da=that-clause | V2b bo=FUTURE@reported-tense-stays | V2 imel=have>be | S2 let=flight | O2 zamudo=delay>late .
      clauses: 2=O
      also:
        - S Vb V , L2 V2b S2 V2 O2
        - L2 V2b (S2 V2) O2 , Vb (V S)
      not: bo imel let > let bo imel @clitic-second / bo imeti let @verb-form-after(bo,PARTICIPLE) / imel let @word-needed(bo)
    question-inside.1:
      say: X [ ali=QUESTION ] | V veste=know+you+POLITE , | P2 kje=where@indirect-question-with(kje) | V2 je=be | S2 najbližja=near-adj+SUPERLATIVE lekarna=pharmacy ?
      clauses: 2=O
      also: P2 V2 S2 , X V
      not: kje je > kjer je @word-for-this-sense(kje,kjer) / kam je @word-for-this-sense(kje,kam) / kje @word-needed(je)
    question-inside.2:
      say: S Mia=mia | Vb je=PAST | V vprašala=ask , | L2 ali=whether@indirect-question-with(ali) | V2 je=be@reported-tense-stays | S2 dostava=delivery | C2 brezplačna=free-of-charge .
      clauses: 2=O
      also: L2 V2 S2 C2 , Vb (V S)
      not: vprašala , ali je dostava > vprašala , da je dostava @indirect-question-with(ali) / vprašala , ali dostava je @clitic-second / prosila , ali je dostava @word-for-this-sense(vprašati,prositi)
    question-inside.3:
      say: V ne=not spomnim=remember+i | X se=REFLEXIVE , | M2 koliko=how-much@indirect-question-with(koliko) | V2 stane=cost | S2 zavarovanje=insurance .
      clauses: 2=O
      also: V X , M2 S2 V2 / M2 (V2 S2) , X V / X V , M2 V2 S2
    question-inside.4:
      say: S profesorica=professor:profesorica | Vb je=PAST | V razložila=explain , | M2 zakaj=why@indirect-question-with(zakaj) | V2b je=PAST | S2 poskus=experiment | V2 spodletel=fail .
      clauses: 2=O
      also:
        - S Vb V , M2 V2b V2 S2 / M2 V2b S2 V2 , Vb (V S)
        - M2 V2b V2 S2 , Vb (V S)
    question-inside.5:
      say: Vb@verb-first-in-question bi=CONDITIONAL | X lahko=can:lahko | V@verb-before-clause preverili=check+you+POLITE , | L2 ali=whether@indirect-question-with(ali) | V2b je=PAST | S2 moj=my paket=package | V2 prispel=arrive ?
      clauses: 2=O
      also:
        - (Vb X) V , L2 V2b (S2 V2)
        - Vb V , L2 V2b (S2 V2) ~X
      not: ali je moj paket prispel > ali moj paket je prispel @clitic-second / ali moj paket prispel @word-needed(je) / ali je moj paket prispeti @auxiliary-forms-tense(je,PAST)
    story.1:
      say: S Leo=leo | V pove=tell | R Tomu=tom , | L2 da=that-clause | T2 nocoj=tonight | V2@verb-before-new-subject pride=come | S2@new-subject-last slaven=famous kulinarični=food:kulinaričen kritik=critic .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V ne=not ve=know , | C2 kdo=who | V2 je=be | S2 kritik=critic , | L3 zato=so | S3 vsak=every gost=guest | V3 dobi=get | O3 brezplačno=free-of-charge sladico=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T ob=at:ob polnoči=midnight | V pokliče=call | S@new-subject-last Leo=leo | L2 in=and | V2 vpraša=ask , | L3 ali=whether | V3b je=PAST | S3 večer=evening | M3 dobro=well | V3 uspel=succeed>go .
      clauses: 2=main 3=O2
    story.4:
      say: S vsi=everyone | Vb so=PAST | V bili=be+PAST | C navdušeni=delighted , | L2 ampak=but | S2 kateri=which gost=guest | V2b je=PAST | V2 bil=be+PAST | C2 kritik=critic ?
      clauses: 2=main
    story.5:
      say: X oprosti=sorry , | V zamešal=confuse-mix-up | Vb sem=PAST+i | O datume=date , | S2 kritičarka=critic:kritičarka | V2 pride=come | T2 jutri=tomorrow .
      clauses: 2=main
  questions:
    - Kaj da Tom vsakemu gostu? | Sladico. | Kavo. | Popust.
    - Zakaj se Leo opraviči? | Zmotil se je glede dneva. | Pozabil je plačati. | Zbudil je Toma.

at-work:
  title: V službi
  patterns:
    asking-someone-to:
      name: Ko koga prosimo ali mu kaj naročimo
      shape:
        - S prosi O , naj V O
        - S želi , da V O
      notes: ask-someone-with(naj) verb-form-after(naj,PRESENT) word-for-this-sense(prositi,vprašati)
      forms:
        - »Pripravite!« → Prosi jo, naj pripravi.
        - »Ne prekinjajte!« → Reče jim, naj ne prekinjajo.
    how-long-since:
      name: Kako dolgo in od kdaj
      shape:
        - S že T V P
        - S V , odkar je S V+l
      notes: present-for-continuing duration-with(že) since-with(od) since-with(odkar)
      forms:
        - šest let → že šest let
        - torek → od torka
  sentences:
    asking-someone-to.1:
      say: S gospa_Novak=ms-novak | Vb je=PAST | V prosila=ask-request | O Mio=mia , | L2 naj=should:naj@ask-someone-with(naj) | V2 pripravi=prepare | O2 predstavitev=presentation .
      clauses: 2=Ob
      also:
        - (S Vb O V / O Vb S V) , L2 V2 O2
        - (S Vb (O V) / O Vb S V) , L2 O2 V2
      not: naj pripravi > naj pripraviti / naj pripravila @verb-form-after(naj,PRESENT) / za pripraviti @ask-someone-with(naj)
    asking-someone-to.2:
      say: S [ moja=my ] šefinja=boss:šefinja | R mi=i+DATIVE | Vb je=PAST | V naročila=tell-instruct , | L2 naj=should:naj@ask-someone-with(naj) | V2 posodobim=update+i | O2 spletno_stran=website .
      clauses: 2=O
      also:
        - S R Vb V , L2 O2 V2
        - moja šefinja mi je naročila posodobiti spletno stran.
        - V R Vb S , L2 V2 O2
      not: naj posodobim > naj posodobiti / naj posodobila @verb-form-after(naj,PRESENT) / posodobim @word-needed(naj)
    asking-someone-to.3:
      say: X [ ali=QUESTION ] | V želite=want:želeti+you+POLITE , | L2 da=that-clause@ask-someone-with(da) | X2 se=REFLEXIVE | V2 udeležim=attend+i@verb-takes-case(udeležiti_se,GENITIVE) | O2 sestanka=meeting ?
      clauses: 2=O
      also: X V , L2 X2 O2 V2
      not: da se udeležim > me udeležiti @ask-someone-with(da) / da se udeležiti @verb-agrees / da udeležim se @clitic-second
    asking-someone-to.4:
      say: S Omar=omar | Vb je=PAST | R [ svojim=his:svoj ] učencem=student:učenec+PLURAL | V rekel=tell-instruct:reči , | L2 naj=should:naj@ask-someone-with(naj) | O2 ga=he | V2 ne=not prekinjajo=interrupt .
      clauses: 2=O
      also:
        - (S Vb V R / R Vb S V) , L2 O2 V2
        - R Vb V S , L2 O2 V2
      not: ga ne prekinjajo > ne ga prekinjajo @clitic-second / ga ne prekinjati / ga ne prekinjajte @verb-form-after(naj,PRESENT)
    asking-someone-to.5:
      say: X [ prosim=please ] , | V recite=say+IMPERATIVE>ask-request | R jim=they+DATIVE , | L2 naj=should:naj@ask-someone-with(naj) | O2 blago=goods | V2 dostavijo=deliver | T2 v=on:v ponedeljek=monday .
      clauses: 2=O
      also: (X , V R / V R , X) , L2 (O2 V2 T2) / V R , L2 (O2 V2 T2) , X
    how-long-since.1:
      say: S Sara=sara | T@time-before-verb [ že=already>for-duration@duration-with(že) ] šest=six let=year | V dela=work@present-for-continuing | P na=at:na tej=this kliniki=clinic .
      also:
        - S (T V P) / P (S V) T / P S T V / T (S V) P
        - P T (S V) / P V T S / T P V S / T S P V
        - Sara že dela na tej kliniki šest let.
        - šest let že Sara dela na tej kliniki.
      not: že šest let > za šest let @duration-with(že) / že šest leta / že šest leto @number-takes-form(šest,GENITIVE)
    how-long-since.2:
      say: T kako_dolgo=how-long | V ste=be+you+POLITE@present-for-continuing | X [ že=already ] | C novinar=journalist ?
      also: T X V C
    how-long-since.3:
      say: O@topic-first [ na=for:na ] vašo=your:vaš odločitev=decision | V čakava=wait+we+DUAL@present-for-continuing | T@focus-last [ že=already ] od=since@since-with(od) torka=tuesday .
      also:
        - (O V T)
        - že čakava na vašo odločitev od torka.
        - od torka že čakava na vašo odločitev.
      not: od torka > od torek @preposition-takes-case(od,GENITIVE) / odkar torka @word-for-this-sense(od,odkar) / iz torka @since-with(od)
    how-long-since.4:
      say: C brezposeln=unemployed | V je=be+he@present-for-continuing , | L2 odkar=since:odkar@since-with(odkar) | V2b so=PAST | V2 zaprli=close | O2 tovarno=factory .
      also: C V , L2 V2b O2 V2 / L2 V2b (V2 O2) , V C / V C , L2 V2b (V2 O2)
      not: odkar > od @word-for-this-sense(odkar,od) / od kdaj @since-with(odkar) / dokler @word-for-this-sense(odkar,dokler)
    how-long-since.5:
      say: O@topic-first te=this rezultate=result | V analiziram=analyze+i@present-for-continuing | T@focus-last [ že=already>for-duration@duration-with(že) ] tri=three ure=hour .
      also:
        - (O V T)
        - tri ure že analiziram te rezultate.
    story.1:
      say: S gospa_Novak=ms-novak | V prosi=ask-request | O Mio=mia , | L2 naj=should:naj | V2 oblikuje=design-verb | O2 logotip=logo | R2 za=for pekarno=bakery .
      clauses: 2=Ob
    story.2:
      say: V rišem=draw+i | T@focus-last že=already od=since ponedeljka=monday | L2 in=and | S2 vse=all>every ideje=idea | V2 so=be | C2 neuporabne=useless !
      clauses: 2=main
    story.3:
      say: S gospa_Novak=ms-novak | V zavrne=reject | O deset=ten risb=drawing , | V2 zastrmi=stare:zastrmeti_se | L2 pa=but:pa+CONTRAST | X2 se=REFLEXIVE | O2 v=into preprost=plain rjav=brown krog=circle .
      clauses: 2=main
    story.4:
      say: V želim=want:želeti+i , | L2 da=that-clause | O2 ta=this čudoviti=magnificent piškot=cookie | V2 pošljete=send+you+POLITE | R2 peku=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V prikima=nod | L2 in=and | X2 se=REFLEXIVE | M2@manner-before-verb na_skrivaj=secretly | V2 zahvali=thank | R2 skodelici=cup kave=coffee , | S3 ki=RELATIVE | V3b je=PAST | V3 pustila=leave-behind | O3 sled=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Kdo potrebuje logotip? | Pek. | Zdravnik. | Frizer.
    - Kaj je pustilo rjavi krog? | Skodelica kave. | Pokvarjeno pisalo. | Čokoladni piškot.

then-and-now:
  title: Nekoč in danes
  patterns:
    past-habits:
      name: Nekdanje navade
      shape:
        - včasih sem V+l O
        - S je nekoč V+l O
      notes: past-habit-with(včasih) imperfective-for-ongoing
      forms:
        - zbrati → zbirati → zbiral sem
        - zakleniti → zaklepati → zaklepal sem
    start-stop-become:
      name: Začeti, nehati in postati
      shape:
        - S je začel V+ti
        - S je nehal V+ti
        - S postane C
      notes: start-stop-with(začeti) verb-form-after(nehati,IMPERFECTIVE) become-with(postati)
      forms:
        - hodim → začel sem hoditi
        - postati → postanem; postajati → postajam
  sentences:
    past-habits.1:
      say: T včasih=formerly:včasih@past-habit-with(včasih) | Vb sem=PAST+i | Tb vsak=every dan=day | V igrala=play-music@imperfective-for-ongoing | O flavto=flute .
      also:
        - T Vb (Tb V O) / O Vb T (Tb V) / Tb Vb V O ~T
        - V Vb T (Tb O) / Tb Vb T V O / O Vb (Tb V) / V Vb (O Tb) ~T
      not: igrala > igram / igrati @auxiliary-forms-tense(sem,PAST) / igral @verb-agrees-gender
    past-habits.2:
      say: S gospod_Silva=mr-silva | Vb je=PAST | T nekoč=formerly@past-habit-with(nekoč) | V načrtoval=design-verb:načrtovati@imperfective-for-ongoing | O motorje=engine za=for ladje=ship .
      also:
        - T Vb (S V) O / S Vb V T O / O Vb T (S V) / O Vb S T V
        - S Vb V O / O Vb (S V) / S Vb T O V ~T
    past-habits.3:
      say: T včasih=formerly:včasih@past-habit-with(včasih) | Vb sva=PAST+we+DUAL | V plavala=swim | P blizu=near slapa=waterfall .
      also:
        - T Vb P V / P Vb T V / V Vb T P / V Vb P ~T
        - P Vb V T / V Vb P T / P Vb V ~T
      not: sva plavala > plavala sva @clitic-second / sva plavati / sva plavava @auxiliary-forms-tense(sva,PAST)
    past-habits.4:
      say: X [ ali=QUESTION ] | Vb ste=PAST+you+POLITE | T [ nekoč=formerly ] | V zbirali=collect@imperfective-for-ongoing | O razglednice=postcard ?
      also:
        - X Vb (T V O) / T Vb V O
        - O Vb T V
    past-habits.5:
      say: S [ moji=my ] starši=parent+PLURAL | T [ nekoč=formerly ] | Vb niso=not+PAST | V zaklepali=lock:zaklepati@imperfective-for-ongoing | O vrat=door@negation-case(GENITIVE) .
      also:
        - (S T O) Vb V / T S Vb V O
        - S Vb T V O / T Vb S V O
      not: niso zaklepali vrat > ne zaklepali vrat @past-negation-with(niso) / niso zaklepati vrat @auxiliary-forms-tense(niso,PAST) / niso zaklepali vrata @negation-case(GENITIVE)
    start-stop-become.1:
      say: S Mia=mia | Vb je=PAST | V začela=start@start-stop-with(začeti) | Vc hoditi=go:hoditi@motion-verb-kind(hoditi) | P v=to:v fitnes=gym .
      also:
        - P Vb S V Vc / S Vb V P Vc
        - S Vb P V Vc / P Vb V Vc S
      not: hoditi > iti @motion-verb-kind(hoditi) / hodi / hodila @verb-form-after(začeti,INFINITIVE)
    start-stop-become.2:
      say: X [ ali=QUESTION ] | Vb je=PAST | S [ vajina=your:vajin+DUAL@dual-for-two ] hčerka=daughter | T ponoči=at+night:ponoči | V nehala=stop-doing@start-stop-with(nehati) | Vc kašljati=cough ?
      also:
        - (X Vb S / S Vb) (T V Vc / V T Vc / V Vc T)
        - X Vb T S V Vc / X Vb V S (T Vc)
      not: nehala kašljati > ustavila kašljati @word-for-this-sense(nehati,ustaviti) / nehala zakašljati @verb-form-after(nehati,IMPERFECTIVE) / nehala kašlja @verb-form-after(nehati,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V želi=want:želeti | T po=after diplomi=graduation | Vb postati=become@become-with(postati) | C raziskovalka=researcher:raziskovalka .
      also:
        - (S T V / T V S / T S V) Vb C / S V Vb C T
        - S V Vb T C / C V S Vb T / C V Vb S T
      not: postati raziskovalka > postati raziskovalko @complement-case(NOMINATIVE) / postane raziskovalka @verb-form-after(želi,INFINITIVE) / se postati raziskovalka @word-not-needed(se)
    start-stop-become.4:
      say: V nehal=stop-doing@start-stop-with(nehati) | Vb sem=PAST+i | X se=REFLEXIVE | Vc briti=shave , | L2 ker=because | V2b sem=PAST+i | V2 hotel=want | V2c [ imeti=have ] | O2 brado=beard .
      also:
        - Vc Vb X V , L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , Vb X V Vc
        - V Vb X Vc , L2 V2b V2 O2 V2c
      not: briti > obriti @verb-form-after(nehati,IMPERFECTIVE) / brijem / bril @verb-form-after(nehati,INFINITIVE)
    start-stop-become.5:
      say: S podnebje=climate | P v=in tej=this regiji=region | V postaja=become:postajati@become-with(postajati) | C [ vse=all ] bolj=more:bolj suho=dry .
      also:
        - P (S V) C / S V (P C)
        - S V C P / C V S P
    story.1:
      say: S gospod_Silva=mr-silva | Vb je=PAST | T nekoč=formerly | M z=with ženo=wife | V plesal=dance | P ob=next-to vodnjaku=fountain .
    story.2:
      say: L2 potem_ko=after:potem_ko | V2b je=PAST | V2 umrla=die+she , | Vb je=PAST | V nehal=stop-doing+he | Vc hoditi=go:hoditi | P tja=there:tja | L3 in=and | V3 postal=become | C3 osamljen=lonely .
      clauses: 3=main
    story.3:
      say: T neke=some:neki>one nedelje=sunday | O ga=he | S Omar=omar | V odpelje=take-somewhere:odpeljati | P tja=there:tja | L2 in=and | V2 začne=start | V2b igrati=play-music | O2 njeno=her najljubšo=favorite pesem=song .
      clauses: 2=main
    story.4:
      say: S Omarjeva=omar+POSSESSIVE mala=small:mali hčerka=daughter | V zgrabi=grab | O gospoda_Silvo=mr-silva | M za=by:za roke=hand | L2 in=and | V2 zaplešeta=dance:zaplesati+they+DUAL .
      clauses: 2=main
    story.5:
      say: S tudi=also moja=my žena=wife | E mi=i+DATIVE>my | Vb je=PAST | V stopala=step-verb:stopati | P na=on noge=foot:noga !
  questions:
    - Kje sta nekoč plesala gospod Silva in njegova žena? | Ob vodnjaku. | Na mostu. | Na svojem vrtu.
    - Kdo zdaj pleše z gospodom Silvo? | Omarjeva hčerka. | Omarjeva žena. | Omarjeva mama.

the-news:
  title: Novice
  patterns:
    what-was-done:
      name: Kaj je bilo s čim storjeno
      shape:
        - S je bil V+n
        - O so V+li
        - O je V+l S
      notes: passive-with(biti) adjective-agrees topic-first new-subject-last
      forms:
        - aretirati → aretiran
        - obnoviti → obnovljen
        - opozoriti → opozorjen
    people-in-general:
      name: Kaj počnejo ljudje na splošno
      shape:
        - P V+jo O
        - P se V S
        - človek V O
      notes: people-in-general-with(-jo) people-in-general-with(se) people-in-general-with(človek)
      forms:
        - ljudje kuhajo → kuhajo → kuha se
  sentences:
    what-was-done.1:
      say: O@topic-first stari=old most=bridge | Vb je=PAST | V@verb-before-new-subject poškodovala=damage-verb@word-agrees-with(poškodovala,nevihta) | S@new-subject-last nevihta=storm .
      also: S Vb (V O) / O Vb S V
    what-was-done.2:
      say: T včeraj=yesterday | Vb sta=PAST+DUAL | V bila=be+PAST@passive-with(biti) | P na=at:na meji=border | Vc aretirana=arrest+PASSIVE@dual-for-two | S@new-subject-last dva=two moška=man+DUAL .
      also:
        - T Vb V (P Vc S) / S Vb V (T P Vc) / P Vb V (T Vc S) / T Vb S V (P Vc) / S Vb T V (P Vc) / T Vb P V Vc S
        - P Vb T V (Vc S) / P Vb T S V Vc / S Vb (T P) V Vc / T Vb (S P) V Vc / S Vb P V (T Vc)
      not: aretirana > aretirani / aretiran @dual-for-two / aretirati @form-needed(PASSIVE)
    what-was-done.3:
      say: S knjižnica=library | V bo=be+FUTURE@passive-with(biti) | Vb obnovljena=rebuild+PASSIVE@adjective-agrees | T naslednje=next leto=year .
      also:
        - S V T Vb / T V (S Vb)
        - Vb V S T
      not: obnovljena > obnovljen / obnovljeno @adjective-agrees / obnoviti @form-needed(PASSIVE)
    what-was-done.4:
      say: P v=in jami=cave | Vb so=PAST | V odkrili=discover@passive-with(so_odkrili) | O redkega=rare pajka=spider@animate-object .
      also:
        - O Vb (V P) / V Vb (O P)
        - P Vb O V
    what-was-done.5:
      say: O@topic-first na=about:na tveganja=risk | Vb nismo=not+PAST+we | V bili=be+PAST@passive-with(biti) | Vc opozorjeni=warn+PASSIVE@adjective-agrees .
      also:
        - Vb V Vc O
        - Vb V O Vc / Vc Vb V O
      not: opozorjeni > opozorjen / opozorjeno @adjective-agrees / opozoriti @form-needed(PASSIVE)
    people-in-general.1:
      say: P v=in Indiji=india | S [ ljudje=people ] | V kuhajo=cook@people-in-general-with(-jo) | M z=with veliko=many različnimi=different začimbami=spice .
      also:
        - S P V M / P V S M / M V S P
        - S V M P / S V P M / (S P) M V / M (P S) V / M V P S
      not: kuhajo > kuha / kuhata / kuhati @verb-agrees
    people-in-general.2:
      say: S ljudje=people@people-in-general-with(ljudje) | V zavržejo=waste | O ogromne=huge količine=amount hrane=food .
      also:
        - O (S V)
        - S O V
        - hrane ljudje zavržejo ogromne količine.
      not: ljudje zavržejo > ljudje zavrže / ljudje zavreči @verb-agrees / ljudi zavržejo @subject-case(NOMINATIVE)
    people-in-general.3:
      say: S človek=one-general@people-in-general-with(človek) | V ne=not sme=may-allowed>should | Vb verjeti=believe@verb-takes-case(verjeti,DATIVE) | O vsakemu=every naslovu=headline .
      also:
        - O S V Vb / S V O Vb
        - S O V Vb / O V S Vb
        - ne sme se verjeti vsakemu naslovu.
        - vsakemu naslovu se ne sme verjeti.
      not: sme verjeti > smejo verjeti @verb-agrees / sme verjame @verb-form-after(sme,INFINITIVE) / sme se verjeti @word-not-needed(se)
    people-in-general.4:
      say: M kako=how | X se=REFLEXIVE>people@people-in-general-with(se) | P tukaj=here | T običajno=normally | V@verb-after-clitics praznuje=celebrate | S poroka=wedding ?
      also:
        - M X (P T S) V / M X (P T) V S / M X T V (S P)
        - M X (S T) V P / M X P V S T
      not: se tukaj običajno praznuje > tukaj običajno praznuje se @clitic-second / se tukaj običajno praznujejo / se tukaj običajno praznovati @verb-agrees
    people-in-general.5:
      say: P v=in obmorskih=coastal vaseh=village | S [ ljudje=people ] | M na_splošno=generally | V jedo=eat@people-in-general-with(jedo) | O več=more rib=fish .
      also:
        - (P S M) V O / (P S) V M O
        - M S V O P / S M V O P / P M V S O / P V S M O / M V S P O / S M V P O
    story.1:
      say: S ljudje=people | T redko=rarely | V berejo=read | O Leove=leo+POSSESSIVE resne=serious članke=article o=about gospodarstvu=economy .
    story.2:
      say: T nekega_dne=one-day | V spleza=climb+he | P na=on drevo=tree , | L2 da=so-that | V2b bi=CONDITIONAL | V2 rešil=rescue | O2 papigo=parrot , | L3 in=and | V3 ne=not more=can | X3 več=more | P3 dol=down>descend .
      clauses: 3=main
    story.3:
      say: S papiga=parrot | V odleti=fly:odleteti | P domov=home:domov , | O2@topic-first Lea=leo | L2 pa=but:pa+CONTRAST | V2@verb-before-new-subject rešijo=rescue | S2@new-subject-last gasilci=firefighter .
      clauses: 2=main
    story.4:
      say: T naslednje=next jutro=morning | V je=be | S njegova=his fotografija=photo | Vb natisnjena=print+PASSIVE | P v=in vseh=all>every časopisih=newspaper .
    story.5:
      say: T po=after desetih=ten letih=year | V sem=be+i | X končno=finally | C zvezdnik=celebrity !
  questions:
    - O čem so Leovi članki? | O gospodarstvu. | O divjih živalih. | O slavnih ljudeh.
    - Kaj se zgodi s papigo? | Odleti domov. | Ujamejo jo gasilci. | Ostane na drevesu.

guessing:
  title: Ugibanje
  patterns:
    what-may-be:
      name: Kaj bi lahko bilo res
      shape:
        - morda V O
        - S bi lahko bil C
      notes: possibility-with(morda) possibility-with(bi_lahko) clitic-second
    must-or-seems:
      name: Kaj mora biti res in kaj se zdi res
      shape:
        - gotovo V C
        - S mora biti C
        - S se zdi C
      notes: deduction-with(gotovo) deduction-with(morati) seeming-with(zdeti_se)
  sentences:
    what-may-be.1:
      say: S ključi=key | V so=be | X morda=perhaps>may@possibility-with(morda) | P v=in tvojem=your nahrbtniku=backpack .
      also: X V (S P) / P V X S
      not: so morda > morda biti / je morda @verb-agrees / morda @word-needed(so)
    what-may-be.2:
      say: X morda=perhaps>may@possibility-with(morda) | V imate=have+you+POLITE | O blago=mild okužbo=infection .
      also:
        - V X O
        - O X V
      not: morda imate > morda imeti @verb-agrees / morda imaš @polite-you(imate) / morda ste imate @word-not-needed(ste)
    what-may-be.3:
      say: T nocoj=tonight | V bo=be+FUTURE>exist | X morda=perhaps>may@possibility-with(morda) | S@new-subject-last snežni_metež=snowstorm .
      also: X V (T S) / S V X T
    what-may-be.4:
      say: V ne=not jejta=eat+IMPERATIVE+DUAL@dual-for-two | O tistih=that gob=mushroom , | L2 ker=because | V2b bi=CONDITIONAL | X2 lahko=may:lahko@possibility-with(bi_lahko) | V2 bile=be+PARTICIPLE+they | C2 strupene=poisonous .
      also:
        - (V O) , L2 V2b (X2 V2) C2 / V O , X2 V2b V2 C2 / L2 V2b (X2 V2) C2 , (V O) ~L2
        - ne jejta tistih gob, ker so lahko strupene.
        - tistih gob ne jejta, ker so lahko strupene.
        - ne jejta tistih gob, lahko so strupene.
        - O V , X2 V2b V2 C2 ~L2
      not: bile > biti / so @verb-form-after(bi,PARTICIPLE) / bili @verb-agrees-gender
    what-may-be.5:
      say: X morda=perhaps>may@possibility-with(morda) | Vb ne=not bova=FUTURE+we+DUAL | V dosegla=reach | O pristanišča=harbor | T pred=before sončnim_zahodom=sunset .
      also:
        - (X O T) Vb V / (X O) Vb V T / (X T) Vb V O / X Vb (V O T)
        - X Vb T V O
      not: ne bova dosegla > bova ne dosegla @word-before-word(ne,bova) / ne bova doseči @verb-form-after(bova,PARTICIPLE) / ne doseči @verb-agrees
    must-or-seems.1:
      say: X@comment-first gotovo=must-deduction:gotovo@deduction-with(gotovo) | V ste=be+you+POLITE | C zelo=very ponosni=proud | M na=on>of [ svojo=your:svoj ] hčerko=daughter .
      also:
        - na svojo hčerko morate biti zelo ponosni.
        - zelo ponosni morate biti na svojo hčerko.
        - M V X C / X V M C
        - morate biti zelo ponosni na svojo hčerko.
        - zelo morate biti ponosni na svojo hčerko.
        - gotovo morate biti zelo ponosni na svojo hčerko.
      not: gotovo ste > gotovo biti @verb-agrees / gotovi ste @word-never-changes(gotovo) / morate ste @one-verb-changes
    must-or-seems.2:
      say: S gospa_Novak=ms-novak | X se=REFLEXIVE | V zdi=seem@seeming-with(zdeti_se) | C zadovoljna=satisfied | M z=with mojim=my napredkom=progress .
      also:
        - S X V M C / M X (S V) C
        - S X M V C / V X S C M / C M X V S
      not: se zdi zadovoljna > zdi zadovoljna @reflexive-verb(se) / zdi se zadovoljna @clitic-second / se zdi zadovoljno @adjective-agrees
    must-or-seems.3:
      say: P v=in teh=this izračunih=calculation | V mora=must-deduction@deduction-with(morati) | Vb biti=be>exist | S@new-subject-last napaka=mistake .
      also:
        - S V Vb P / V Vb (S P)
        - S P V Vb / S V P Vb / P S V Vb
      not: mora biti > mora je @verb-form-after(mora,INFINITIVE) / morajo biti @verb-agrees / mora @word-needed(biti)
    must-or-seems.4:
      say: S cene=price v=in tem=this hotelu=hotel | X se=REFLEXIVE | V zdijo=seem@seeming-with(zdeti_se) | C razumne=reasonable .
      also:
        - v tem hotelu se cene zdijo razumne.
        - v tem hotelu se zdijo cene razumne.
        - cene se v tem hotelu zdijo razumne.
        - C X V S
        - cene se zdijo v tem hotelu razumne.
        - cene se zdijo razumne v tem hotelu.
    must-or-seems.5:
      say: S ta=this zapestnica=bracelet | V je=be | C zelo=very poceni=cheap , | L2 torej=so:torej | V2 mora=must-deduction@deduction-with(morati) | V2b biti=be | C2 ponarejena=fake .
      clauses: 2=main
      also:
        - S V C , V2 V2b C2 ~L2
        - S V C , (V2 L2 V2b C2 / V2 V2b L2 C2) / C V S , L2 V2 V2b C2
      not: mora biti > mora je / mora bila @verb-form-after(mora,INFINITIVE) / morati biti @verb-agrees
    story.1:
      say: S Sara=sara | V pride=come | P domov=home:domov | L2 in=and | P2 na=on mizi=table | V2 najde=find | O2 čuden=strange črn=black predmet=object .
      clauses: 2=main
    story.2:
      say: V misli=think+she , | L2 da=that-clause | V2 je=be | S2 to=this>it | X2 morda=perhaps>may | C2 kamen=rock za=for Omarjevo=omar+POSSESSIVE učno_uro=lesson o=about vulkanih=volcano .
      clauses: 2=O
    story.3:
      say: S to=this | V mora=must-deduction | Vb biti=be | C staro=old | M milijon=million let=year !
    story.4:
      say: S Omar=omar | V je=be>seem | Vb videti=seem:biti_videti | C v_zadregi=embarrassed | L2 in=and | P2 na=on predmet=object>it | M2 tiho=quietly | V2 postavi=put:postaviti | O2 svečko=candle:svečka .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O ga=he | V poljubi=kiss | L2 in=and | M2@manner-before-verb pogumno=bravely | V2 poje=eat:pojesti | O2 kos=piece svoje=her:svoj rojstnodnevne=birthday:rojstnodneven torte=cake .
      clauses: 2=main
  questions:
    - Kaj Sara misli, da je na mizi? | Kamen. | Klobuk. | Igrača.
    - Kaj je ta predmet v resnici? | Torta. | Svetilka. | Hlebec kruha.

obstacles:
  title: Ovire
  patterns:
    too-or-enough:
      name: Ko je česa preveč ali dovolj
      shape:
        - S V pre+C za M
        - S V dovolj C , da V
        - P je preveč S
      notes: too-much-with(pre-) enough-with(dovolj) number-takes-form(preveč,GENITIVE)
      forms:
        - ozek → preozek
        - plastika → preveč plastike
        - potrpljenje → dovolj potrpljenja
    against-expectation:
      name: Ko kaj velja kljub vsemu
      shape:
        - čeprav V C , V O
        - S V O , čeprav V C
      notes: although-with(čeprav) clitic-second
  sentences:
    too-or-enough.1:
      say: S ta=this ulica=street | V je=be | C preozka=too+narrow@too-much-with(pre-) | M za=for avtobus=bus .
      also:
        - S V M C / M V S C
        - C M V S
      not: preozka > preozek / preozko @adjective-agrees / preveč preozka @word-not-needed(preveč)
    too-or-enough.2:
      say: S nož=knife | V ni=be+not | C dovolj=enough@enough-with(dovolj) oster=sharp | M za=for rezanje=cut:rezanje+VERBAL_NOUN ananasa=pineapple .
      also:
        - (M S) V C
        - nož ni oster dovolj za rezanje ananasa.
      not: rezanje ananasa > rezati ananasa @form-needed(VERBAL_NOUN) / rezanju ananasa @preposition-takes-case(za,ACCUSATIVE) / rezanje ananasu @verb-takes-case(rezanje,GENITIVE)
    too-or-enough.3:
      say: V nimam=have+not+i | O dovolj=enough@enough-with(dovolj) potrpljenja=patience@number-takes-form(dovolj,GENITIVE) | M za=for igranje=play:igranje+VERBAL_NOUN šaha=chess .
      also:
        - M V O
        - O M V / O V M / V M O
      not: dovolj potrpljenja > dovolj potrpljenje / dovolj potrpljenju @number-takes-form(dovolj,GENITIVE) / dovolj od potrpljenja @word-not-needed(od)
    too-or-enough.4:
      say: P v=in oceanu=ocean | V je=be>exist | S@new-subject-last preveč=too+much@too-much-with(preveč) plastike=plastic .
      also:
        - S V P
        - plastike je v oceanu preveč.
        - preveč je plastike v oceanu.
        - v oceanu je plastike preveč.
        - plastike v oceanu je preveč.
        - plastike je preveč v oceanu.
      not: plastike > plastika / plastiko @number-takes-form(preveč,GENITIVE) / veliko plastike @word-not-needed(veliko)
    too-or-enough.5:
      say: X [ ali=QUESTION ] | V je=be | S vaš=your:vaš sin=son | C dovolj=enough@enough-with(dovolj) star=old , | L2 da=so-that | X2 [ lahko=can:lahko ] | V2 potuje=travel | M2 sam=alone ?
      also:
        - (X V S / S V) C , L2 X2 (V2 M2)
        - ali je vaš sin star dovolj, da lahko potuje sam?
        - (X V S / S V) C , L2 M2 X2 V2
    against-expectation.1:
      say: L2 čeprav=although@although-with(čeprav) | V2b je=PAST | V2 bila=be+PAST | S2 pot=path | C2 strma=steep , | Vb sva=PAST+we+DUAL | V dosegla=reach | O vrh=top .
      also:
        - L2 V2b (V2 S2) C2 , Vb (V O) / (V Vb O / O Vb V) , L2 V2b (V2 S2) C2
        - O Vb , L2 V2b (V2 S2) C2 , V
      not: čeprav je bila pot > kljub je bila pot @word-for-this-sense(čeprav,kljub) / čeprav pot je bila / čeprav bila je pot @clitic-second
    against-expectation.2:
      say: L2 čeprav=although@although-with(čeprav) | V2 je=be+she | C2 nadarjena=talented , | V nima=have+not+she | O veliko=much samozavesti=confidence .
      also:
        - V O , L2 V2 C2
        - L2 V2 C2 , O V / O V , L2 V2 C2
        - čeprav je nadarjena, samozavesti nima veliko.
      not: čeprav je nadarjena > kljub je nadarjena @word-for-this-sense(čeprav,kljub) / čeprav biti nadarjena @verb-agrees / čeprav je nadarjeno @adjective-agrees
    against-expectation.3:
      say: M@manner-before-verb rada=gladly:rad>love | V imam=love:imeti_rad+i | O svoj=my:svoj poklic=profession , | L2 čeprav=although@although-with(čeprav) | V2 je=be+it | T2 pogosto=often | C2 stresen=stressful .
      also:
        - O V M , L2 V2 T2 C2 / L2 V2 T2 C2 , (V M O / V O M / M V O)
        - V M O , L2 V2 T2 C2 / L2 V2 T2 C2 , O V M
    against-expectation.4:
      say: L2 čeprav=although@although-with(čeprav) | X2 se=REFLEXIVE | T2 pogosto=often | V2 prepirata=argue+they+DUAL , | V spoštujeta=respect-verb+they+DUAL | O drug_drugega=each-other .
      also: L2 X2 (T2 V2) , (V O) / (V O) , L2 X2 (T2 V2)
    against-expectation.5:
      say: V prepoznal=recognize+he | O me=i | Vb je=PAST , | L2 čeprav=although@although-with(čeprav) | V2b sem=PAST+i | V2 nosil=wear | O2 čelado=helmet .
      also:
        - L2 V2b V2 O2 , O Vb V
        - V O Vb , L2 V2b O2 V2
      not: čeprav sem nosil > kljub sem nosil @word-for-this-sense(čeprav,kljub) / čeprav nosil sem @clitic-second / čeprav nosil @word-needed(sem)
    story.1:
      say: S Tomova=tom+POSSESSIVE restavracija=restaurant | V je=be | C premajhna=too+small | M za=for Ninino=nina+POSSESSIVE rojstnodnevno=birthday:rojstnodneven zabavo=party .
    story.2:
      say: L2 čeprav=although | V2 ima=have+he | O2 dovolj=enough hrane=food | R2 za=for vse=everyone , | V ima=have+he | O samo=only dvanajst=twelve stolov=chair .
    story.3:
      say: L2 čeprav=although | S2 gospod_Silva=mr-silva | V2 sovraži=hate | O2 glasno=loud glasbo=music , | M@manner-before-verb velikodušno=generously | V ponudi=offer+he | O svoj=his:svoj vrt=garden .
    story.4:
      say: T ob=at:ob polnoči=midnight | V so=be | S študenti=student | C preveč=too utrujeni=tired | M za=for ples=dance:ples | L2 in=and | S2 glasba=music | V2 utihne=stop:utihniti .
      clauses: 2=main
    story.5:
      say: O@fragment-alone samo=only še=more:še eno=one pesem=song , | X prosim=please , | L2 in=and | M2@fragment-alone malo=a-little glasneje=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Česa Tom nima dovolj? | Stolov. | Hrane. | Krožnikov.
    - Kdo si ob polnoči želi še glasbe? | Gospod Silva. | Nina. | Študenti.
