people-and-things:
  title: Lidé a věci
  patterns:
    one-who-does:
      name: Popis podle toho, co kdo dělá
      shape:
        - V O , který V O
        - S , která V P , V C
      notes: relative-with(který) relative-after-noun relative-word-form
      forms:
        - muž, který
        - žena, která
        - štěně, které
        - muži, kteří
    thing-acted-on:
      name: Popis podle toho, co se s věcí dělá
      shape:
        - S , který S V , V C
        - V O , který jste V+l
      notes: relative-word-form relative-word-first clitic-second
      forms:
        - koláč, který
        - muž, kterého
        - kniha, kterou
        - věci, které
  sentences:
    one-who-does.1:
      say: V znám=know-person+i | O mechanika=mechanic+ACCUSATIVE , | S2 který=RELATIVE@relative-word-form | V2 opravuje=repair:opravovat | O2 staré=old motorky=motorcycle+PLURAL .
      clauses: 2=in-O
      also: V O , S2 O2 V2 / O , S2 V2 O2 , V
      not: který > kterého / která @relative-word-form / kdo @word-for-this-sense(který,kdo)
    one-who-does.2:
      say: S žena=woman , | S2 která=RELATIVE@relative-word-form | V2 bydlí=live:bydlet | P2 nahoře=upstairs , | V je=be | C architektka=architect:architektka .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C / C V S , S2 V2 P2
      not: která > který / kterou @relative-word-form / kdo @word-for-this-sense(která,kdo)
    one-who-does.3:
      say: V je=be | S tohle=this:tenhle | C [ ten=that ] trajekt=ferry , | S2 který=RELATIVE@relative-with(který) | V2 jezdí=go:jezdit | P2 na=to:na ostrov=island ?
      clauses: 2=in-C
      also: (V S) C , S2 (V2 P2)
    one-who-does.4:
      say: V potřebujeme=need+we | O dobrovolníky=volunteer+PLURAL , | S2 kteří=RELATIVE+PLURAL@relative-word-form | V2 mluví=speak | M2 plynně=fluently | O2 dvěma=two jazyky=language+INSTRUMENTAL@verb-takes-case(mluvit,INSTRUMENTAL) .
      clauses: 2=in-O
      also: V O , S2 (V2 M2 O2)
      not: kteří > které / který / kterých @relative-word-form
    one-who-does.5:
      say: S [ moji=my ] sousedé=neighbor+PLURAL | V mají=have | O štěně=puppy , | S2 které=RELATIVE@noun-gender(štěně,NEUTER) | T2 celou=whole>all noc=night | V2 štěká=bark .
      clauses: 2=in-O
      also: S V O , S2 V2 T2
      not: které > který / která / kteří @noun-gender(štěně,NEUTER)
    thing-acted-on.1:
      say: S koláč=pie , | O2 který=RELATIVE+ACCUSATIVE@relative-word-form | V2@verb-before-new-subject upekl=bake+PAST | S2@focus-last Tom=tom , | V je=be | C výborný=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , V C / C V S , O2 (S2 V2)
      not: který > kterého / kterou / které @relative-word-form
    thing-acted-on.2:
      say: V nemůžu=not+can+i | Vc otevřít=open | O [ ten=that ] dokument=document , | O2 který=RELATIVE+ACCUSATIVE@relative-with(který) | V2b jste=AUXILIARY+you | V2@verb-after-clitics poslala=send+PAST .
      clauses: 2=in-O
      also: O , O2 V2b V2 , (V Vc) / V O , O2 V2b V2 , Vc
      not: který jste poslala > který poslala jste @clitic-second / jste poslala @word-needed(který) / kterou jste poslala @relative-word-form
    thing-acted-on.3:
      say: S Sára=sara | V má_na_sobě=wear | O náhrdelník=necklace , | O2 který=RELATIVE+ACCUSATIVE@relative-with(který) | R2 jí=she+DATIVE | V2@verb-before-new-subject dal=give+PAST | S2@focus-last Omar=omar .
      clauses: 2=in-O
      also: S V O , O2 R2 S2 V2 / O , O2 R2 (S2 V2) , (V S)
    thing-acted-on.4:
      say: S účetní=accountant , | O2 kterého=RELATIVE+ACCUSATIVE@animate-object | V2b jsme=AUXILIARY+we | V2@verb-after-clitics najali=hire+PAST , | V je=be | C velmi=very spolehlivý=reliable .
      clauses: 2=in-S
      also: C V S , O2 V2b V2
      not: kterého jsme najali > který jsme najali / kterému jsme najali @relative-word-form / kterého najali jsme @clitic-second
    thing-acted-on.5:
      say: P kde=where | V jsou=be | S [ ty=that ] suvenýry=souvenir+PLURAL , | O2 které=RELATIVE+PLURAL@relative-word-form | V2b jsi=AUXILIARY+you | V2@verb-after-clitics koupil=buy+PAST ?
      clauses: 2=in-S
      not: které > kteří / který / kterých @relative-word-form
    story.1:
      say: S Mia=mia | V nemůže=not+can | Vc najít=find | O rukavice=glove+PLURAL , | O2 které=RELATIVE | V2 upletla=knit+PAST+she | T2 minulou=last-previous zimu=winter .
      clauses: 2=in-O
    story.2:
      say: V zeptá=ask+she | Vb se=REFLEXIVE | O pana_Silvy=mr-silva+GENITIVE , souseda=neighbor , | S2 který=RELATIVE | V2b si=REFLEXIVE | V2 všimne=notice | O2 všeho=everything .
      clauses: 2=in-O
    story.3:
      say: V znám=know-person+i | O jednu=one zlodějku=thief:zlodějka , | S2 která=RELATIVE | V2 krade=steal | O2 měkké=soft a=and teplé=warm věci=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P v=in jeho=his sklepě=basement | V spí=sleep | Pb na=on rukavicích=glove+PLURAL | S@new-subject-last tři=three maličká=tiny koťata=kitten+PLURAL .
    story.5:
      say: S Mia=mia | R jejich=their matce=mother+DATIVE | V odpustí=forgive | L2 a=and | V2 přinese=bring | R2 jí=she+DATIVE | X2 i=also:i | O2 šálu=scarf .
      clauses: 2=main
  questions:
    - Kde jsou rukavice? | Ve sklepě. | Na zahradě. | Pod postelí.
    - Co přinese Mia matce koťat? | Šálu. | Trochu mléka. | Polštář.

arrangements:
  title: Domlouváme se
  patterns:
    real-condition:
      name: Co se stane za určité podmínky
      shape:
        - jestli V T , V O
        - V O , pokud S V
      notes: condition-with(jestli) condition-with(pokud) tense-matches-time
      forms:
        - prší → jestli bude pršet
        - dostat → jestli dostane
    exception-or-requirement:
      name: Jediná výjimka nebo požadavek
      shape:
        - ne+V O , pokud ne+V O
        - V O , pokud V M
      notes: unless-with(pokud_ne) as-long-as-with(pokud)
      forms:
        - pokud bude
        - pokud nebude
  sentences:
    real-condition.1:
      say: L2 jestli=if@condition-with(jestli) | V2 bude=FUTURE@future-with(bude) | T2 zítra=tomorrow | V2c pršet=rain-verb , | V zrušíme=cancel+FUTURE+we | O piknik=picnic .
      also: L2 (V2 (T2 V2c) / T2 V2 V2c) , (V O) / (V O) , L2 (V2 (T2 V2c) / T2 V2 V2c)
      not: jestli bude zítra pršet > kdyby bude zítra pršet @word-for-this-sense(jestli,kdyby) / jestli budou zítra pršet @verb-agrees / jestli bude zítra prší @verb-form-after(bude,INFINITIVE)
    real-condition.2:
      say: L2 pokud=if:pokud@condition-with(pokud) | V2b se=REFLEXIVE | V2@verb-after-clitics zaregistrujete=register+FUTURE+you | T2 dnes=today , | V dostanete=get+FUTURE+you | O slevu=discount .
      also: L2 V2b (T2 V2) , (V O) / (V O) , L2 V2b (T2 V2)
      not: pokud se zaregistrujete > pokud zaregistrujete se @clitic-second / pokud se budete zaregistrovat @future-with(zaregistrujete_se) / kdyby se zaregistrujete @word-for-this-sense(pokud,kdyby)
    real-condition.3:
      say: L2 pokud=if:pokud@condition-with(pokud) | V2b se=REFLEXIVE | S2 bolest=pain | V2 zhorší=become:zhoršit_se+bad+COMPARATIVE , | T okamžitě=immediately | R [ mi=i+DATIVE ] | V zavolejte=call+IMPERATIVE+you .
      also: L2 V2b (S2 V2) , (T R V / V R T) / (T R V / V R T) , L2 V2b (S2 V2)
    real-condition.4:
      say: L2 jestli=if@condition-with(jestli) | S2 Leo=leo | V2 dostane=get+FUTURE | O2 vízum=visa , | V poletí=fly+FUTURE+he | P do=to Indie=india .
      also:
        - L2 (S2 (V2 O2) / V2 S2 O2) , (V P) / S2 (V P) , L2 (V2 O2)
        - S2 , L2 V2 O2 , V P / L2 V2 O2 , (S2 V) P / P V S2 , L2 V2 O2 / V P , L2 (S2 V2) O2
      not: jestli > kdyby @word-for-this-sense(jestli,kdyby) / zda @word-for-this-sense(jestli,zda) / aby @condition-with(jestli)
    real-condition.5:
      say: V můžu=can+i | Vc dostat=get | O peníze=money>refund | M zpátky=back>refund , | L2 pokud=if:pokud@condition-with(pokud) | E2 [ mi=i+DATIVE ] | S2 sandály=sandal+PLURAL | V2 nebudou=not+FUTURE | V2c sedět=fit ?
      also: V (Vc (O M) / O Vc M) , L2 E2 (S2 V2 V2c / V2 (S2 V2c)) / L2 E2 (S2 V2 V2c / V2 (S2 V2c)) , V Vc (O M)
      not: nebudou sedět > nebudou sedí @verb-form-after(nebudou,INFINITIVE) / nebude sedět @verb-agrees / ne budou sedět @negative-in-verb
    exception-or-requirement.1:
      say: V nebudu=not+FUTURE+i | R ti=you+DATIVE | Vc volat=call:volat , | L2 pokud=if:pokud>unless@unless-with(pokud_ne) | S2@clitic-second to=it | V2 nebude=not+be+FUTURE | C2 naléhavé=urgent .
      also: Vc R V , L2 S2 V2 C2 / L2 S2 V2 C2 , (V R Vc / Vc R V)
      not: to nebude > to ne bude / to bude ne @negative-in-verb / to nebudu @verb-agrees
    exception-or-requirement.2:
      say: V můžeš=can+you>may-allowed+you | Vb si=REFLEXIVE | Vc půjčit=borrow | O [ moji=my ] dodávku=van , | L2 pokud=as-long-as@as-long-as-with(pokud) | V2 budeš=FUTURE+you | V2c řídit=drive | M2 opatrně=carefully .
      also: (V Vb (Vc O) / O Vb (V Vc)) , L2 V2 (V2c M2) / L2 V2 (V2c M2) , (V Vb (Vc O) / O Vb (V Vc))
      not: pokud budeš řídit > pokud budeš řídíš @verb-form-after(budeš,INFINITIVE) / pokud řídit @word-needed(budeš) / zda budeš řídit @word-for-this-sense(pokud,zda)
    exception-or-requirement.3:
      say: V nedostaneme=not+get+FUTURE+we | O stůl=table , | L2 pokud=if:pokud>unless@unless-with(pokud_ne) | V2 nebudeme=not+FUTURE+we | V2c mít=have | O2 rezervaci=reservation .
      also: (V O) , L2 (V2-V2c O2) / L2 (V2-V2c O2) , (V O)
      not: nebudeme mít > ne budeme mít @negative-in-verb / nebudeme máme / nebudeme měli @verb-form-after(nebudeme,INFINITIVE)
    exception-or-requirement.4:
      say: V@verb-before-new-subject stačí=suffice>be+fine-acceptable | S@focus-last jakýkoli=any hostel=hostel , | L2 pokud=as-long-as@as-long-as-with(pokud) | V2 je=be+it | C2 čistý=clean .
      also: S V , L2 V2 C2 / L2 V2 C2 , (V S) / S , L2 V2 C2 , V
    exception-or-requirement.5:
      say: S orchestr=orchestra | V bude=FUTURE | Vc hrát=play-music | P venku=outdoors , | L2 pokud=if:pokud>unless@unless-with(pokud_ne) | V2 nebude=not+be+FUTURE>not+exist | S2@new-subject-last bouřka=storm .
      also:
        - L2 V2 S2 , (S V) Vc P / S , L2 V2 S2 , V Vc P / P (V S) Vc , L2 V2 S2
        - S V P Vc , L2 V2 S2 / L2 V2 S2 , (S V) P Vc
    story.1:
      say: L2 jestli=if | T2 v=on:v sobotu=saturday | V2 pohlídáš=babysit+you | O2 dceru=daughter , | V uvařím=cook:uvařit+FUTURE+i | R ti=you+DATIVE | O večeři=dinner .
    story.2:
      say: S Nina=nina | V váhá=hesitate , | L2 protože=because | V2b si=REFLEXIVE | T2 pořád=still | V2 pamatuje=remember+she | O2 jeho=his příšernou=horrible zelnou=cabbage:zelný polévku=soup .
    story.3:
      say: L2 pokud=if:pokud>unless | O2 nám=we+DATIVE | V2@verb-after-clitics nepomůžeš=not+help+you , | V zmeškáme=miss-event+FUTURE+we | M se=with Sárou=sara | O jazzový=jazz:jazzový koncert=concert .
    story.4:
      say: V přijdu=come+FUTURE+i , | L2 pokud=as-long-as | V2 slíbíš=promise+you , | L3 že=that-clause | V3 nebudeš=not+FUTURE+you | V3c vařit=cook !
      clauses: 3=O2
    story.5:
      say: T v=on:v sobotu=saturday | S Omar=omar | V objedná=order | O pizzu=pizza | L2 a=and | S2 jeho=his dcera=daughter | R2 Nině=nina+DATIVE | M2 vřele=warmly | V2 poděkuje=thank .
      clauses: 2=main
  questions:
    - Kam chtějí Omar a Sára jít? | Na koncert. | Na svatbu. | Do restaurace.
    - Co musí Omar slíbit? | Že nebude vařit. | Že nepřijde pozdě. | Že nebude zpívat.

what-happened:
  title: Co se stalo
  patterns:
    background-and-event:
      name: Co probíhalo, když se něco stalo
      shape:
        - zrovna jsem V+l O , když V+l S
        - zatímco S V+l , V+l S
      notes: imperfective-for-ongoing perfective-for-whole when-with(když)
      forms:
        - žehlil, zvonil, slyšel
        - vyžehlil, zazvonil, uslyšel
    before-after-doing:
      name: Co bylo dřív a co potom
      shape:
        - než V O , V O
        - až V , V O
        - když V+l O , V+l O
      notes: before-with(než) after-with(až) perfective-for-whole
      forms:
        - než podepsali
        - když vybalila
        - až se rozpustí
  sentences:
    background-and-event.1:
      say: V žehlil=iron-verb+PAST+IMPERFECTIVE@background-and-event(žehlil,zazvonil) | Vb jsem=AUXILIARY+i | O košili=shirt , | L2 když=when-link | V2@verb-before-new-subject zazvonil=ring-verb+PAST+PERFECTIVE | S2@new-subject-last telefon=phone .
      also: V Vb O , L2 S2 V2 / L2 (V2 S2) , V Vb O
      not: žehlil jsem > vyžehlím / budu žehlit @tense-matches-time / jsem žehlil @clitic-second
    background-and-event.2:
      say: S Nina=nina | Vb si=REFLEXIVE | V poranila=hurt-injure+PAST+PERFECTIVE | O zápěstí=wrist , | L2 když=when-link>while | V2 hrála=play+PAST+IMPERFECTIVE@background-and-event(hrála,poranila) | O2 tenis=tennis .
      also: L2 (S V2) O2 , V Vb O / L2 V2 O2 , (S Vb V / V Vb S) O / O Vb S V , L2 V2 O2
      not: hrála > hraje / bude hrát @tense-matches-time / hrál @verb-agrees-gender
    background-and-event.3:
      say: V přejížděli=cross+PAST+IMPERFECTIVE@imperfective-for-ongoing | Vb jsme=AUXILIARY+we | O most=bridge , | L2 když=when-link | V2b se=REFLEXIVE | V2@verb-before-new-subject zastavil=stop:zastavit_se+PAST+PERFECTIVE | S2@new-subject-last motor=engine .
      also: V Vb O , L2 V2b S2 V2 / L2 V2b (V2 S2) , V Vb O
    background-and-event.4:
      say: L2 zatímco=while | S2 všichni=everyone | V2 spali=sleep+PAST+IMPERFECTIVE@background-and-event(spali,vnikl) , | V@verb-before-new-subject vnikl=enter:vniknout+PAST+PERFECTIVE | P do=into domu=house | S@new-subject-last lupič=burglar .
      also: L2 S2 V2 , (V P S) / (S (V P) / P (V S)) , L2 S2 V2
      not: zatímco všichni spali > během všichni spali @word-for-this-sense(zatímco,během) / zatímco všichni spí @tense-matches-time / zatímco všichni spal @verb-agrees
    background-and-event.5:
      say: O co=what | Vb jste=AUXILIARY+you | V@verb-after-clitics dělal=do+PAST+IMPERFECTIVE@background-and-event(dělal,uslyšel) , | L2 když=when-link | V2b jste=AUXILIARY+you | V2@verb-after-clitics uslyšel=hear:uslyšet+PAST+PERFECTIVE | O2 [ ten=that ] výbuch=explosion ?
      also: O Vb V , L2 V2b O2 V2 / L2 V2b (V2 O2) , O Vb V
    before-after-doing.1:
      say: V umyj=wash+IMPERATIVE | Vb si=REFLEXIVE | O ruce=hand+PLURAL , | L2 než=before:než@before-with(než) | V2b se=REFLEXIVE | V2@verb-after-clitics dotkneš=touch+you | O2 rány=wound+GENITIVE .
      also: (V Vb O / O Vb V) , L2 V2b (O2 V2) / L2 V2b (V2 O2) , V Vb O
      not: než se dotkneš > před se dotkneš @word-for-this-sense(než,před) / než dotkneš se @clitic-second / než se dotknout @verb-agrees
    before-after-doing.2:
      say: L2 když=when-link>after@after-with(když) | V2b [ si=REFLEXIVE ] | S2 Mia=mia | V2 vybalila=unpack+PAST+PERFECTIVE@perfective-for-whole | O2 kufr=suitcase , | V zdřímla=sleep:zdřímnout_si+PAST>take+nap | Vb si=REFLEXIVE | T na=for:na chvíli=moment:chvíle>short .
      also: L2 V2b (S2 V2) O2 , (T Vb V / V Vb T) / L2 V2b V2 O2 , (S2 Vb (T V) / V Vb S2 T) / S2 Vb (T V) , L2 V2b V2 O2
    before-after-doing.3:
      say: L2 než=before:než@before-with(než) | V2 jdu=go+i | P2 na=to:na ryby=fish+PLURAL>fish-verb , | T vždycky=always | V zkontroluju=check+i | O předpověď=forecast .
      also: L2 V2 P2 , (V (T O) / O (T V) / T O V) / (T V O / O (T V) / V (T O)) , L2 V2 P2 / T , L2 V2 P2 , V O
      not: než jdu > před jdu @word-for-this-sense(než,před) / než jít @verb-agrees / než šel @tense-matches-time
    before-after-doing.4:
      say: L2 až=when-link:až>after@after-with(až) | V2b se=REFLEXIVE | S2 máslo=butter | V2 rozpustí=melt+FUTURE , | V přidej=add+IMPERATIVE | O ostatní=other:ostatní přísady=ingredient+PLURAL .
      also: L2 V2b V2 S2 , V O / (V O) , L2 V2b (S2 V2)
      not: až > po @word-for-this-sense(až,po) / od / za @after-with(až)
    before-after-doing.5:
      say: O@topic-first dohodu=agreement | V projednali=discuss+PAST+they , | L2 než=before:než@before-with(než) | O2 ji=she>it | V2@verb-after-clitics podepsali=sign+PAST+they .
      also: V O , L2 O2 V2 / L2 O2 V2 , (O V) / L2 (O V2) , V O2
      not: než ji podepsali > než podepsali ji @clitic-second / než ji podepsat @verb-agrees / než ho podepsali @noun-gender(dohoda,FEMININE)
    story.1:
      say: S Leo=leo | V čekal=wait+PAST | M s=with Miou=mia | P na=on>at letišti=airport , | L2 když=when-link | V2b si=REFLEXIVE | V2@verb-after-clitics všiml=notice+PAST+he | O2 jednoho=one problému=problem .
    story.2:
      say: L2 než=before:než | V2b jsem=AUXILIARY+i | V2@verb-after-clitics odešel=leave+PAST | P2 z=from domova=home , | V dal=put+PAST | Vb jsem=AUXILIARY+i | O pas=passport | P na=on>in bezpečné=safe místo=place , | L3 ale=but | P3 kam=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 když=when-link>after | S2 Mia=mia | V2 prohledala=search-through+PAST | O2 všechna=all jeho=his zavazadla=luggage , | V povzdechla=sigh+PAST | Vb si=REFLEXIVE | L3 a=and | V3 posadila=sit-down+PAST | V3b se=REFLEXIVE .
      clauses: 3=main
    story.4:
      say: S Leo=leo | T právě=just | V volal=call:volat+PAST | O taxík=taxi , | L2 když=when-link | V2b se=REFLEXIVE | T2 najednou=suddenly | V2 zachichotala=giggle+PAST+she .
    story.5:
      say: O co=what | V držíš=hold+you | P ve=in druhé=second>other ruce=hand ?
  questions:
    - Kde byl pas? | V Leově ruce. | V Leových zavazadlech. | U Lea doma.
    - Co dělal Leo, když se Mia zachichotala? | Volal taxík. | Kupoval letenku. | Otevíral kufr.

goals:
  title: Cíle
  patterns:
    own-purpose:
      name: Za jakým účelem něco děláme
      shape:
        - S V O , aby V+l O
        - V O , abych V+l O
      notes: purpose-with(aby) person-ending-on(aby) verb-form-after(aby,PARTICIPLE)
      forms:
        - abych, abys, aby, abychom, abyste, aby
        - dostat → aby dostal, aby dostala
    purpose-for-others:
      name: Děláme něco kvůli druhým
      shape:
        - S V O , aby S V+l
        - V , aby S ne+V+l
      notes: purpose-for-other-with(aby) person-ending-on(aby) verb-form-after(aby,PARTICIPLE)
      forms:
        - můžu → abych mohl
        - nespadnete → abyste nespadl
  sentences:
    own-purpose.1:
      say: S Tom=tom | V šetří=save-money | O [ peníze=money ] , | L2 aby=so-that@purpose-with(aby) | V2b [ si=REFLEXIVE ] | V2 otevřel=open | O2 restauraci=restaurant .
      also:
        - L2 V2b V2 O2 , (S V) O / L2 V2b S V2 O2 , V O / S O V , L2 V2b V2 O2
        - S V O , L2 V2b O2 V2
      not: aby si otevřel > aby si otevřít / aby si otevře @verb-form-after(aby,PARTICIPLE) / abych si otevřel @person-ending-on(aby)
    own-purpose.2:
      say: V cvičím=practice-verb+i>do+i | O jógu=yoga , | L2 abych=so-that+i@person-ending-on(aby) | V2 snížila=reduce | O2 stres=stress .
      also: (V O) , L2 (V2 O2) / L2 (V2 O2) , V O
      not: abych snížila > abych snížit / abych snížím @verb-form-after(abych,PARTICIPLE) / abych snížil @form-matches-speaker
    own-purpose.3:
      say: S Nina=nina | M pilně=hard-adv:pilně | V studuje=study , | L2 aby=so-that@purpose-with(aby) | V2 dostala=get | O2 stipendium=scholarship .
      also: S (V M) , L2 (V2 O2) / L2 V2 O2 , (S (M V) / V S M) / L2 (S V2) O2 , (M V)
    own-purpose.4:
      say: V vylezli=climb+PAST | Vb jsme=AUXILIARY+we | P na=to:na kopec=hill , | L2 abychom=so-that+we@person-ending-on(aby) | V2 viděli=see>watch | O2 východ_slunce=sunrise .
      also: P Vb V , L2 V2 O2 / L2 V2 O2 , V Vb P
      not: abychom viděli > abych viděli @person-ending-on(aby) / abychom vidět / abychom vidíme @verb-form-after(abychom,PARTICIPLE)
    own-purpose.5:
      say: V stiskněte=press+IMPERATIVE | O zelené=green tlačítko=button , | L2 abyste=so-that+you@purpose-with(aby) | V2 potvrdil=confirm | O2 platbu=payment .
      also: V O , L2 O2 V2 / L2 (V2 O2) , V O
      not: abyste potvrdil > abys potvrdil @form-matches-listener / abyste potvrdit @verb-form-after(abyste,PARTICIPLE) / abyste jste potvrdil @word-not-needed(jste)
    purpose-for-others.1:
      say: V mluvte=speak+IMPERATIVE | M pomalu=slowly , | L2 abych=so-that+i@purpose-for-other-with(aby) | V2 mohl=can | O2 všechno=everything | V2c přeložit=translate .
      also: V M , L2 (V2 V2c O2 / O2 V2 V2c) / L2 (V2 (V2c O2) / O2 V2 V2c) , V M
      not: abych mohl > abych můžu / abych moct @verb-form-after(abych,PARTICIPLE) / abych mohla @form-matches-speaker
    purpose-for-others.2:
      say: S Omar=omar | V zatáhl=close:zatáhnout+PAST | O závěsy=curtain+PLURAL , | L2 aby=so-that@purpose-for-other-with(aby) | S2 Sára=sara | V2 mohla=can | V2c spát=sleep .
      also: (S (V O) / O (S V)) , L2 (V2 S2) V2c / L2 (V2 S2) V2c , (S V) O
      not: mohla > může / moct @verb-form-after(aby,PARTICIPLE) / mohl @verb-agrees-gender
    purpose-for-others.3:
      say: V podržím=hold:podržet+FUTURE+i | R [ vám=you:vy+DATIVE ] | O žebřík=ladder , | L2 abyste=so-that+you@person-ending-on(aby) | V2 nespadl=not+fall .
      also: O R V , L2 V2 / L2 V2 , V R O
      not: abyste nespadl > abys nespadl @form-matches-listener / abyste nespadnete / abyste nespadnout @verb-form-after(abyste,PARTICIPLE)
    purpose-for-others.4:
      say: V šeptáme=whisper+we , | L2 aby=so-that@purpose-for-other-with(aby) | O2 nás=we+ACCUSATIVE | S2 děti=child+PLURAL | V2 neslyšely=not+hear .
      also: V , L2 O2 V2 S2 / L2 O2 (S2 V2) , V
    purpose-for-others.5:
      say: V nakreslila=draw:nakreslit+PAST+she | O schéma=diagram , | L2 aby=so-that@purpose-for-other-with(aby) | O2 [ to=it ] | S2 všichni=everyone | V2 pochopili=understand:pochopit .
      also: (V O) , L2 O2 (V2 S2) / L2 O2 (S2 V2) , V O
    story.1:
      say: S Tom=tom | V prodá=sell | O dodávku=van , | L2 aby=so-that | V2 mohl=can | V2c koupit=buy | O2 vybavení=equipment | M2 pro=for svou=his:svůj novou=new restauraci=restaurant .
    story.2:
      say: T první=first večer=evening | V nejde=not+go>not+exist | P v=in celé=whole čtvrti=neighborhood | S@new-subject-last elektřina=electricity .
    story.3:
      say: S pan_Silva=mr-silva | V přinese=bring | O svíčky=candle+PLURAL , | L2 aby=so-that | S2 Tom=tom | V2 mohl=can | V2c vařit=cook .
    story.4:
      say: S jediné=only-adj rozsvícené=bright:rozsvícený okno=window v=in ulici=street | T brzy=soon | V přiláká=attract | O zvědavý=curious dav=crowd .
    story.5:
      say: T další=next:další večer=evening | V zhasne=turn-off | S Tom=tom | O světla=light-lamp+PLURAL | M@focus-last sám=self .
  questions:
    - Co Tom prodá? | Dodávku. | Sporák. | Byt.
    - Co přivede lidi do restaurace? | Světlo v okně. | Vůně jídla. | Nízké ceny.

passing-it-on:
  title: Předáváme zprávy
  patterns:
    reporting-statements:
      name: Co kdo řekl
      shape:
        - S V+l , že V C
        - S V+l R , že S V O
      notes: that-clause-with(že) reported-tense-stays
      forms:
        - „Jsem vyčerpaná.“ → Řekla, že je vyčerpaná.
        - „Přijdu.“ → Řekl, že přijde.
    question-inside:
      name: Otázka uvnitř věty
      shape:
        - V , kde V S
        - S V , jestli V S C
      notes: indirect-question-with(jestli) question-word-first reported-tense-stays
      forms:
        - Kde je lékárna? → Nevíte, kde je lékárna?
        - Je to zdarma? → Zeptala se, jestli je to zdarma.
  sentences:
    reporting-statements.1:
      say: S Sára=sara | V řekla=say+PAST , | L2 že=that-clause | V2 je=be+she@reported-tense-stays | C2 vyčerpaná=exhausted .
      clauses: 2=O
      not: že je > co je @that-clause-with(že) / je @word-needed(že) / že být @verb-agrees
    reporting-statements.2:
      say: S pan_domácí=landlord | R mi=i+DATIVE | V řekl=tell+PAST , | L2 že=that-clause | S2 nájem=rent-noun | V2 zahrnuje=include@reported-tense-stays | O2 elektřinu=electricity .
      clauses: 2=O
      also: (S R V / V R S) , L2 (S2 (O2 V2) / O2 (S2 V2))
      not: mi řekl , že > řekl mi , že @clitic-second / mi řekl , co / mi řekl , aby @that-clause-with(že)
    reporting-statements.3:
      say: S Nina=nina | V říká=say:říkat , | L2 že=that-clause@that-clause-with(že) | V2 je=be+she | C2 alergická=allergic | M2 na=to:na arašídy=peanut+PLURAL .
      clauses: 2=O
      also: S V , L2 (V2 M2) C2
    reporting-statements.4:
      say: V říkal=tell:říkat+PAST | Vb jsi=AUXILIARY+you | R [ mi=i+DATIVE ] , | L2 že=that-clause | S2 [ ta=that ] omáčka=sauce | V2 není=not+be@reported-tense-stays | C2 pálivá=spicy !
      clauses: 2=O
      also: V Vb R , L2 (S2 C2 V2 / V2 S2 C2)
    reporting-statements.5:
      say: S letecká_společnost=airline | V oznámila=announce+PAST , | L2 že=that-clause | S2 let=flight | V2 bude=FUTURE@reported-tense-stays | V2c mít=have>be | O2 zpoždění=delay>late .
      clauses: 2=O
      also: S V , L2 V2 (S2 V2c) O2
      not: bude mít > by mít / byl mít @reported-tense-stays / bude měl @verb-form-after(bude,INFINITIVE)
    question-inside.1:
      say: V nevíte=not+know+you>know+you@soften-with(nevíte) , | P2 kde=where@indirect-question-with(kde) | V2 je=be | S2 nejbližší=near-adj+SUPERLATIVE lékárna=pharmacy ?
      clauses: 2=O
      also: P2 V2 S2 , V / V , P2 S2 V2
      not: kde > kam @word-for-this-sense(kde,kam) / že kde @word-not-needed(že) / jestli kde @word-not-needed(jestli)
    question-inside.2:
      say: S Mia=mia | Vb se=REFLEXIVE | V zeptala=ask+PAST , | L2 jestli=whether@indirect-question-with(jestli) | V2 je=be@reported-tense-stays | S2 doručení=delivery | C2 zdarma=free-of-charge .
      clauses: 2=O
      also: S Vb V , L2 S2 V2 C2 / S Vb V , L2 V2 C2 S2
      not: jestli > pokud @word-for-this-sense(jestli,pokud) / že / kdyby @indirect-question-with(jestli)
    question-inside.3:
      say: V nepamatuju=not+remember+i | Vb si=REFLEXIVE , | M2 kolik=how-much@indirect-question-with(kolik) | V2 stojí=cost | S2 [ to=that ] pojištění=insurance .
      clauses: 2=O
      also:
        - V Vb , M2 S2 V2 / M2 (S2 V2) , Vb V
        - kolik stojí pojištění, to si nepamatuju.
    question-inside.4:
      say: S profesorka=professor:profesorka | V vysvětlila=explain+PAST , | M2 proč=why@indirect-question-with(proč) | S2 pokus=experiment | V2 selhal=fail+PAST .
      clauses: 2=O
      also: S V , M2 V2 S2 / M2 S2 V2 , V S
      not: proč > protože @word-for-this-sense(proč,protože) / že proč @word-not-needed(že) / proto @indirect-question-with(proč)
    question-inside.5:
      say: V mohl=can | Vb byste=CONDITIONAL+you | Vc zkontrolovat=check , | L2 jestli=whether@indirect-question-with(jestli) | T2 [ už=already ] | V2 dorazil=arrive+PAST | S2@new-subject-last můj=my balík=package ?
      clauses: 2=O
      also: V Vb Vc , L2 (T2 S2) V2
    story.1:
      say: S Leo=leo | V řekne=tell | R Tomovi=tom+DATIVE , | L2 že=that-clause | T2 dnes_večer=tonight | V2 přijde=come+FUTURE | S2@new-subject-last slavný=famous gastronomický=food:gastronomický kritik=critic .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V neví=not+know , | C2 kdo=who | S2 ten=that kritik=critic | V2 je=be , | L3 takže=so | S3 každý=every host=guest | V3 dostane=get | O3 dezert=dessert zdarma=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T o=at:o půlnoci=midnight | S Leo=leo | V zavolá=call | L2 a=and | V2 zeptá=ask | V2b se=REFLEXIVE , | L3 jestli=whether | S3 večer=evening | V3 proběhl=go:proběhnout+PAST | M3 dobře=well .
      clauses: 2=main 3=O2
    story.4:
      say: S všichni=everyone | V byli=be+PAST | C nadšení=delighted , | L2 ale=but | S2 který=which host=guest | V2 byl=be+PAST | C2 ten=that kritik=critic ?
      clauses: 2=main
    story.5:
      say: X promiň=sorry , | V spletl=confuse-mix-up+PAST | Vb jsem=AUXILIARY+i si=REFLEXIVE | O datum=date , | S2 ta=that kritička=critic:kritička | V2 přijde=come+FUTURE | T2 zítra=tomorrow .
      clauses: 2=main
  questions:
    - Co dá Tom každému hostovi? | Dezert. | Kávu. | Slevu.
    - Proč se Leo omlouvá? | Spletl si den. | Zapomněl zaplatit. | Vzbudil Toma.

at-work:
  title: V práci
  patterns:
    asking-someone-to:
      name: Žádáme někoho, aby něco udělal
      shape:
        - S V O , aby V+l O
        - S mi V , abych V+l O
      notes: ask-someone-with(aby) person-ending-on(aby) verb-form-after(aby,PARTICIPLE)
      forms: Připravte to. → Požádala ji, aby to připravila.
    how-long-since:
      name: Jak dlouho a odkdy
      shape:
        - S V P už T
        - V O od T
      notes: present-for-continuing duration-with(už) since-with(od)
      forms:
        - už šest let
        - už tři hodiny
        - od úterý
        - od té doby, co …
  sentences:
    asking-someone-to.1:
      say: S paní_Nováková=ms-novak | V požádala=ask-request+PAST | O Miu=mia+ACCUSATIVE , | L2 aby=so-that@ask-someone-with(aby) | V2 připravila=prepare | O2 prezentaci=presentation .
      also: (S (V O) / O (S V)) , L2 (V2 O2)
      not: aby připravila > aby připravit / aby připraví @verb-form-after(aby,PARTICIPLE) / že připravila @ask-someone-with(aby)
    asking-someone-to.2:
      say: S [ moje=my ] šéfová=boss:šéfová | R [ mi=i+DATIVE ] | V řekla=tell-instruct+PAST , | L2 abych=so-that+i@ask-someone-with(aby) | V2 aktualizovala=update | O2 web=website .
      clauses: 2=O
      also: (S R V / V R S) , L2 (O2 V2)
    asking-someone-to.3:
      say: V chcete=want+you , | L2 abych=so-that+i@ask-someone-with(aby) | V2b se=REFLEXIVE | V2@verb-after-clitics zúčastnila=attend | O2 [ té=that ] porady=meeting+GENITIVE ?
      clauses: 2=O
      also: V , L2 V2b O2 V2
      not: abych se zúčastnila > mě se zúčastnit @ask-someone-with(aby) / abych zúčastnila se @clitic-second / abych se zúčastním @verb-form-after(abych,PARTICIPLE)
    asking-someone-to.4:
      say: S Omar=omar | V řekl=tell-instruct+PAST | R [ svým=his:svůj ] žákům=student:žák+PLURAL+DATIVE , | L2 aby=so-that@ask-someone-with(aby) | O2 ho=he+ACCUSATIVE | V2@verb-after-clitics nepřerušovali=not+interrupt .
      clauses: 2=O
      also: (S R V / R (S V)) , L2 O2 V2
      not: ho nepřerušovali > nepřerušovali ho @clitic-second / ho nepřerušovat / ho nepřerušují @verb-form-after(aby,PARTICIPLE)
    asking-someone-to.5:
      say: V požádejte=ask-request+IMPERATIVE | O je=they+ACCUSATIVE | X [ prosím=please ] , | L2 aby=so-that@ask-someone-with(aby) | V2 doručili=deliver | O2 zboží=goods | T2 v=on:v pondělí=monday .
      also: (V O X / X , V O) , L2 (V2 O2 T2) / V O , L2 (V2 O2 T2) , X
    how-long-since.1:
      say: S Sára=sara | V pracuje=work@present-for-continuing | P na=on>at této=this klinice=clinic | Tb@particle-before-focus(už) [ už=already>for-duration ] | T šest=six let=year+GENITIVE .
      also: (S (V P) / P (S V)) Tb T / S Tb (V P T) / S V Tb (T P) / P S Tb (V T) / P Tb S V T
      not: pracuje > je pracuje / má pracuje / je pracovat @present-for-continuing
    how-long-since.2:
      say: T jak_dlouho=how-long | Tb [ už=already ] | V jste=be+you@present-for-continuing | C novinářem=journalist+INSTRUMENTAL@complement-case(INSTRUMENTAL) ?
      also: T V Tb C
      not: jste > máte jste @present-for-continuing / jsi @form-matches-listener / být @verb-agrees
    how-long-since.3:
      say: V čekáme=wait+we@present-for-continuing | O na=for:na vaše=your:váš rozhodnutí=decision | T [ už=already ] od=since@since-with(od) úterý=tuesday .
      also:
        - (V O T)
        - na vaše rozhodnutí už čekáme od úterý.
        - už čekáme na vaše rozhodnutí od úterý.
        - už na vaše rozhodnutí čekáme od úterý.
        - čekáme už na vaše rozhodnutí od úterý.
      not: od > z / za / před @since-with(od)
    how-long-since.4:
      say: V je=be+he@present-for-continuing | C nezaměstnaný=unemployed | T od_té_doby=since@since-with(od_té_doby) , | L2 co=when-link:co>since | V2 zavřeli=close+PAST+they | O2 továrnu=factory .
      clauses: 2=in-T
      also:
        - (V C) T , L2 (V2 O2) / T , L2 (V2 O2) , V C
        - L2 V2 O2 , V C / V C , L2 V2 O2 ~T
    how-long-since.5:
      say: O@topic-first tyhle=this:tenhle výsledky=result+PLURAL | V analyzuju=analyze+i@present-for-continuing | Tb@particle-before-focus(už) [ už=already>for-duration ] | T tři=three hodiny=hour+PLURAL .
      also: (O V Tb-T) / Tb V O T / O Tb V T / Tb O V T
    story.1:
      say: S paní_Nováková=ms-novak | V požádá=ask-request | O Miu=mia , | L2 aby=so-that | V2 navrhla=design-verb | O2 logo=logo | R2 pro=for pekárnu=bakery .
    story.2:
      say: V kreslím=draw+i | T už=already od=since pondělí=monday | L2 a=and | S2 každý=every nápad=idea | V2 je=be | C2 k_ničemu=useless !
      clauses: 2=main
    story.3:
      say: S paní_Nováková=ms-novak | V odmítne=reject | O deset=ten kreseb=drawing+GENITIVE , | L2 ale=but | V2 zírá=stare | O2 na=on>at obyčejný=plain hnědý=brown kruh=circle .
      clauses: 2=main
    story.4:
      say: V chci=want+i , | L2 abyste=so-that+you | O2@topic-first tuhle=this:tenhle nádhernou=magnificent sušenku=cookie | V2 poslala=send | R2 pekaři=baker+DATIVE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V přikývne=nod | L2 a=and | M2 potají=secretly | V2 poděkuje=thank | R2 hrnku=cup+DATIVE s=with kávou=coffee , | S3 který=RELATIVE | O3@topic-before-comment tu=that stopu=mark | V3 zanechal=leave-behind:zanechat+PAST .
      clauses: 2=main 3=in-R2
  questions:
    - Kdo potřebuje logo? | Pekař. | Lékař. | Kadeřník.
    - Odkud se vzal hnědý kruh? | Od hrnku s kávou. | Od rozbitého pera. | Od čokoládové sušenky.

then-and-now:
  title: Dříve a dnes
  patterns:
    past-habits:
      name: Co jsme dělávali
      shape:
        - dřív jsem V+l O
        - V+ával jsem O
      notes: past-habit-with(dřív) imperfective-for-ongoing past-habit-with(-ával)
      forms:
        - hrála jsem → hrávala jsem
        - dělal → dělával
    start-stop-become:
      name: Začít, přestat, stát se
      shape:
        - S začal V+t
        - S přestal V+t
        - S se stal C
      notes: start-stop-with(začít) verb-form-after(přestat,IMPERFECTIVE) become-with(stát_se) complement-case(INSTRUMENTAL)
      forms:
        - začít → začal
        - lékař → stát se lékařem
        - lékařka → stát se lékařkou
  sentences:
    past-habits.1:
      say: V hrávala=play-music:hrávat+PAST+HABITUAL@past-habit-with(hrávala) | Vb jsem=AUXILIARY+i | O na=on flétnu=flute | T každý=every den=day .
      also: V Vb T O / T Vb (V O) / O Vb (V T)
      not: hrávala jsem > jsem hrávala @clitic-second / hrával jsem @form-matches-speaker / používala jsem hrát @past-habit-with(hrávala)
    past-habits.2:
      say: S pan_Silva=mr-silva | T [ dřív=formerly:dřív@past-habit-with(dřív) ] | V navrhoval=design-verb:navrhovat+PAST+IMPERFECTIVE | O motory=engine+PLURAL pro=for lodě=ship+PLURAL .
      also:
        - S V T O / T (S V) O / O T V S / O S T V / S T O V
        - pan Silva dřív navrhoval pro lodě motory.
    past-habits.3:
      say: V chodívali=go:chodívat+PAST+HABITUAL@past-habit-with(chodívali) | Vb jsme=AUXILIARY+we | Vc plavat=swim | P k=toward>near vodopádu=waterfall .
      also: V Vb P Vc / P Vb V Vc / Vc Vb V P
      not: chodívali jsme > jsme chodívali @clitic-second / chodíval jsme @verb-agrees / používali jsme @past-habit-with(chodívali)
    past-habits.4:
      say: V sbírala=collect+PAST+IMPERFECTIVE@imperfective-for-ongoing | Vb jste=AUXILIARY+you | T dřív=formerly:dřív@past-habit-with(dřív) | O pohlednice=postcard+PLURAL ?
      also: V Vb O T / O Vb (T V) / T Vb V O / V Vb O ~T
    past-habits.5:
      say: S [ moji=my ] rodiče=parent+PLURAL | T [ dřív=formerly:dřív ] | V nezamykali=not+lock:zamykat+PAST+IMPERFECTIVE@imperfective-for-ongoing | O dveře=door .
      also: S (T O) V / T S (V O) / O (S T) V / S V T O / T V S O
      not: nezamykali > nezamknou / nezamykají @tense-matches-time / nezamykal @verb-agrees
    start-stop-become.1:
      say: S Mia=mia | V začala=start+PAST@start-stop-with(začít) | Vc chodit=go:chodit+INFINITIVE | P do=to posilovny=gym .
      also: S V P Vc / S P V Vc / P (S V) Vc / P V Vc S
      not: chodit > chodí / chodila @verb-form-after(začala,INFINITIVE) / přijít @verb-form-after(začala,IMPERFECTIVE)
    start-stop-become.2:
      say: V přestala=stop-doing+PAST@start-stop-with(přestat) | S vaše=your:váš dcera=daughter | T v=at:v noci=night | Vc kašlat=cough+INFINITIVE ?
      also: V (S Vc T) / S V (Vc T) / S T V Vc
      not: kašlat > kašle / kašlala @verb-form-after(přestala,INFINITIVE) / zakašlat @verb-form-after(přestala,IMPERFECTIVE)
    start-stop-become.3:
      say: S Nina=nina | Vb se=REFLEXIVE | V chce=want | T po=after promoci=graduation | Vc stát=become@become-with(stát_se) | C výzkumnicí=researcher:výzkumnice+INSTRUMENTAL .
      also: S Vb (T V Vc C / V Vc (C T)) / T Vb (S V) Vc C / C Vb (S V) Vc T
      not: výzkumnicí > výzkumnice / výzkumnici / výzkumnic @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: V přestal=stop-doing+PAST@start-stop-with(přestat) | Vb jsem=AUXILIARY+i se=REFLEXIVE | Vc holit=shave , | L2 protože=because | V2b jsem=AUXILIARY+i | V2@verb-after-clitics chtěl=want+PAST | V2c [ mít=have ] | O2 vousy=beard .
      also: Vc Vb V , L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , V Vb Vc
    start-stop-become.5:
      say: S podnebí=climate | P v=in tomto=this regionu=region | V je=be>become | C čím_dál=more:čím_dál>become@become-with(čím_dál) sušší=dry+COMPARATIVE .
      also: P V (S C) / S V P C
    story.1:
      say: S pan_Silva=mr-silva | V tančíval=dance+PAST+HABITUAL | M se=with svou=his:svůj ženou=wife:žena | P u=at>next-to fontány=fountain .
    story.2:
      say: L2 když=when-link>after | V2 zemřela=die+PAST+she , | V přestal=stop-doing+PAST+he | P tam=there | Vc chodit=go:chodit | L3 a=and | V3 začal=start+PAST>become | V3b se=REFLEXIVE | V3c cítit=feel | C3 osamělý=lonely .
      clauses: 3=main
    story.3:
      say: T jednou=once>one v=on:v neděli=sunday | O ho=he | P tam=there | S Omar=omar | V vezme=take-somewhere:vzít | L2 a=and | V2 začne=start | V2c hrát=play-music | O2 její=her oblíbenou=favorite píseň=song .
      clauses: 2=main
    story.4:
      say: S Omarova=omar+POSSESSIVE malá=small dcera=daughter | V popadne=grab | O pana_Silvu=mr-silva | M za=by:za ruce=hand+PLURAL | L2 a=and | V2 tančí=dance+they | M2 spolu=together .
      clauses: 2=main
    story.5:
      say: S moje=my žena=wife:žena | E mi=i+DATIVE>my | X taky=also:taky | V šlapávala=step-verb+PAST+HABITUAL | P na=on nohy=foot+PLURAL !
  questions:
    - Kde tančíval pan Silva se svou ženou? | U fontány. | Na mostě. | Na zahradě.
    - Kdo tančí s panem Silvou teď? | Omarova dcera. | Omarova žena. | Omarova matka.

the-news:
  title: Zprávy
  patterns:
    what-was-done:
      name: Co se s čím stalo
      shape:
        - S byl V+n
        - S bude V+n
      notes: passive-with(být) verb-agrees-gender means-case(INSTRUMENTAL)
      forms:
        - poškodit → poškozen, poškozena, poškozeno
        - zatknout → zatčen, zatčeni
        - varovat → varován, varováni
    people-in-general:
      name: Co dělají lidé obecně
      shape:
        - P se V
        - lidé V O
        - člověk V O
      notes: people-in-general-with(se) people-in-general-with(člověk)
      forms:
        - vaří → vaří se
        - jedí → jí se
  sentences:
    what-was-done.1:
      say: S starý=old most=bridge | V byl=be+PAST@passive-with(být) | Vc poškozen=damage-verb+PASSIVE | E bouřkou=storm+by+INSTRUMENTAL@agent-with(-ou) .
      also: S V E Vc / E V (Vc S) / Vc V S E
      not: poškozen bouřkou > poškozena bouřkou @verb-agrees-gender / poškodit bouřkou @form-needed(PASSIVE) / poškozen bouřka @form-needed(INSTRUMENTAL)
    what-was-done.2:
      say: T včera=yesterday | V byli=be+PAST@passive-with(být) | P na=on>at hranici=border | Vc zatčeni=arrest+PASSIVE | S@new-subject-last dva=two muži=man+PLURAL .
      also: T V (P Vc S) / P V (T Vc S) / S V (T P Vc) / S T V (P Vc) / (T P) V Vc S
      not: byli na hranici zatčeni > byl na hranici zatčen / byli na hranici zatčen @verb-agrees / byli na hranici zatkli @form-needed(PASSIVE)
    what-was-done.3:
      say: S knihovna=library | V bude=be+FUTURE@passive-with(být) | Vc přestavěna=rebuild+PASSIVE | T příští=next rok=year .
      also: S (V T) Vc / T V (S Vc) / T S V Vc / Vc V S T
      not: přestavěna > přestavěn / přestavěno @verb-agrees-gender / přestavěla @form-needed(PASSIVE)
    what-was-done.4:
      say: P v=in jeskyni=cave | V byl=be+PAST@passive-with(být) | Vc objeven=discover+PASSIVE | S@new-subject-last vzácný=rare pavouk=spider .
      also: S V (Vc P) / V Vc S P / P V S Vc
    what-was-done.5:
      say: V nebyli=not+be+PAST@passive-with(být) | Vb jsme=AUXILIARY+we | Vc varováni=warn+PASSIVE | O před=before>about@verb-takes-preposition(varovat,před) riziky=risk+PLURAL .
      also: V Vb O Vc / O Vb (V Vc)
    people-in-general.1:
      say: P v=in Indii=india | Vb se=REFLEXIVE>people@people-in-general-with(se) | V@verb-after-clitics vaří=cook | M s=with mnoha=many [ různými=different ] druhy=kind+PLURAL koření=spice .
      also: M Vb (V P)
      not: se vaří > vaří se @clitic-second / se vařit @verb-agrees / sebe vaří @people-in-general-with(se)
    people-in-general.2:
      say: S lidé=people@people-in-general-with(lidé) | V vyplýtvají=waste | O obrovské=huge množství=amount jídla=food+GENITIVE .
      also: S O V / O (S V)
    people-in-general.3:
      say: S člověk=one-general@people-in-general-with(člověk) | Vb by=CONDITIONAL | V neměl=not+should | Vc věřit=believe | O každému=every titulku=headline+DATIVE .
      also: S Vb (V O) Vc / O Vb S (V Vc) / O Vb V S Vc
      not: člověk by neměl > člověk neměl by @clitic-second / člověk by neměli / člověk bych neměl @verb-agrees
    people-in-general.4:
      say: M jak=how | Vb se=REFLEXIVE>people@people-in-general-with(se) | P tady=here | T obvykle=normally | V@verb-before-new-subject slaví=celebrate | S svatba=wedding ?
      also: M Vb (P T V S)
      not: se tady obvykle slaví > tady obvykle slaví se @clitic-second / se tady obvykle slavit / se tady obvykle slavíme @verb-agrees
    people-in-general.5:
      say: P v=in pobřežních=coastal vesnicích=village+PLURAL | Vb se=REFLEXIVE>people@people-in-general-with(se) | M obecně=generally | V@verb-before-new-subject jí=eat | S@focus-last víc=more ryb=fish+PLURAL+GENITIVE .
      also: P Vb V M S / M Vb (P V S) / S Vb (M V) P
    story.1:
      say: O@topic-first Leovy=leo+POSSESSIVE vážné=serious články=article+PLURAL o=about ekonomice=economy | S lidé=people | V čtou=read | T@focus-last málokdy=rarely .
    story.2:
      say: T jednoho_dne=one-day | V vyleze=climb+he | P na=to:na strom=tree , | L2 aby=so-that | V2 zachránil=rescue | O2 papouška=parrot , | L3 a=and | V3 nemůže=not+can | V3c slézt=descend .
      clauses: 3=main
    story.3:
      say: S papoušek=parrot | V odletí=fly:odletět | P domů=home:domů , | L2 ale=but | O2@topic-first Lea=leo+ACCUSATIVE | V2 zachrání=rescue | S2@new-subject-last hasiči=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T druhý=second>next den=day ráno=morning | V je=be | S jeho=his fotka=photo | Vc otištěna=print:otisknout+PASSIVE | P ve=in všech=all>every novinách=newspaper .
    story.5:
      say: T po=after deseti=ten letech=year+PLURAL | V jsem=be+i | X konečně=finally | C celebrita=celebrity !
  questions:
    - O čem jsou Leovy články? | O ekonomice. | O divokých zvířatech. | O slavných lidech.
    - Co se stane s papouškem? | Odletí domů. | Chytí ho hasiči. | Zůstane na stromě.

guessing:
  title: Odhadujeme
  patterns:
    what-may-be:
      name: Co je možná pravda
      shape:
        - S možná V
        - S může V+t
        - S by mohl V+t
      notes: possibility-with(možná) possibility-with(moct)
      forms: jsou → možná jsou, můžou být, mohly by být
    must-or-seems:
      name: Co musí být pravda nebo se tak zdá
      shape:
        - S musí být C
        - S se zdá C
      notes: deduction-with(muset) seeming-with(zdát_se)
  sentences:
    what-may-be.1:
      say: S klíče=key+PLURAL | Vb by=CONDITIONAL | V mohly=may@possibility-with(mohly_by) | Vc být=be | P ve=in tvém=your batohu=backpack .
      also: P Vb V Vc S / P Vb S V Vc / S Vb (P V) Vc
      not: by mohly být > mohly by být @clitic-second / by mohly jsou @verb-form-after(mohly_by,INFINITIVE) / by mohl být @verb-agrees
    what-may-be.2:
      say: X možná=perhaps>may@possibility-with(možná) | V máte=have+you | O lehkou=mild infekci=infection .
      also: V X O / O X V
      not: možná máte > možný máte / možnou máte @word-never-changes(možná) / možná mít @verb-agrees
    what-may-be.3:
      say: T dnes_večer=tonight | V může=may@possibility-with(moct) | Vc přijít=come>exist | S@new-subject-last sněhová_bouře=snowstorm .
      also: S V (Vc T) / V T Vc S / V Vc S T / S T V Vc
      not: může přijít > může přijde @verb-form-after(může,INFINITIVE) / můžou přijít @verb-agrees / umí přijít @skill-or-possibility(umět,moct)
    what-may-be.4:
      say: V nejezte=not+eat+IMPERATIVE | O ty=that houby=mushroom+PLURAL , | L2 [ protože=because ] | V2 můžou=may+they@possibility-with(moct) | V2c být=be | C2 jedovaté=poisonous .
      also: O V , L2 V2 V2c C2 / L2 V2 V2c C2 , (V O)
    what-may-be.5:
      say: X možná=perhaps>may@possibility-with(možná) | V nedorazíme=not+reach+FUTURE+we | P do=to přístavu=harbor | T před=before západem_slunce=sunset .
      also: X (V P T) / P X (V T) / T X (V P) / (P T) X V
    must-or-seems.1:
      say: V musíte=must-deduction+you@deduction-with(muset) | Vc být=be | M na=on>of svou=your:svůj@own-possessive(svůj) dceru=daughter | C velmi=very hrdá=proud .
      also: V Vc C M / M V Vc C / V M Vc C
      not: musíte být > musíte jste / musíte byla @verb-form-after(musíte,INFINITIVE) / musíš být @form-matches-listener
    must-or-seems.2:
      say: V zdá=seem@seeming-with(zdát_se) | Vb se=REFLEXIVE , | L2 že=that-clause | S2 paní_Nováková=ms-novak | V2 je=be | M2 s=with mými=my pokroky=progress+PLURAL | C2 spokojená=satisfied .
      clauses: 2=S
      also:
        - V Vb , L2 ((S2 V2) (M2 C2) / M2 V2 S2 C2) / S2 V2 , V Vb , (M2 C2) ~L2
        - S2 Vb (V (C2 M2) / M2 V C2) / M2 Vb (S2 V) C2 ~L2 ~V2
      not: zdá se > se zdá @clitic-second / zdá @reflexive-verb(se) / zdají se @verb-agrees
    must-or-seems.3:
      say: P v=in těchto=this výpočtech=calculation+PLURAL | V musí=must-deduction@deduction-with(muset) | Vc být=be>exist | S@new-subject-last chyba=mistake .
      also: S V Vc P / V Vc S P / V P Vc S
      not: být > je / byla / bude @verb-form-after(musí,INFINITIVE)
    must-or-seems.4:
      say: S ceny=price+PLURAL v=in>at tomto=this hotelu=hotel | Vb se=REFLEXIVE | V zdají=seem@seeming-with(zdát_se) | Vc [ být=be ] | C rozumné=reasonable .
      also:
        - v tomto hotelu se ceny zdají být rozumné.
        - v tomto hotelu se zdají být ceny rozumné.
        - v tomto hotelu se zdají být rozumné ceny.
        - ceny se v tomto hotelu zdají být rozumné.
    must-or-seems.5:
      say: S tenhle=this:tenhle náramek=bracelet | V je=be | C velmi=very levný=cheap , | L2 takže=so | V2 musí=must-deduction+it@deduction-with(muset) | V2c být=be | C2 falešný=fake .
      clauses: 2=main
    story.1:
      say: S Sára=sara | V přijde=come | P domů=home:domů | L2 a=and | V2 najde=find | P2 na=on stole=table | O2 podivný=strange černý=black předmět=object .
      clauses: 2=main
    story.2:
      say: V myslí=think+she | Vb si=REFLEXIVE , | L2 že=that-clause | V2b by=CONDITIONAL | S2@clitic-second to=it | V2 mohl=may | V2c být=be | C2 kámen=rock | M2 na=for:na Omarovu=omar+POSSESSIVE hodinu=lesson o=about sopkách=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S tohle=this:tenhle | V musí=must-deduction | Vc být=be | C milion=million let=year+GENITIVE staré=old !
    story.4:
      say: S Omar=omar | V vypadá=look-seem>seem | C rozpačitě=embarrassed | L2 a=and | M2 tiše=quietly | P2 na=on předmět=object>it | V2@verb-before-object postaví=put:postavit | O2 svíčku=candle .
      clauses: 2=main
    story.5:
      say: S Sára=sara | O ho=he | V políbí=kiss | L2 a=and | M2 statečně=bravely | V2 sní=eat:sníst | O2 kousek=piece svého=her:svůj narozeninového=birthday:narozeninový dortu=cake .
      clauses: 2=main
  questions:
    - Za co Sára ten předmět považuje? | Za kámen. | Za klobouk. | Za hračku.
    - Co je ten předmět doopravdy? | Dort. | Lampa. | Bochník chleba.

obstacles:
  title: Překážky
  patterns:
    too-or-enough:
      name: Příliš, nebo dost
      shape:
        - S je příliš C pro …
        - S je dost C , aby V+l
      notes: too-much-with(příliš) enough-with(dost) number-takes-form(dost,GENITIVE)
      forms:
        - trpělivost → dost trpělivosti
        - plast → příliš mnoho plastu
    against-expectation:
      name: Co platí navzdory očekávání
      shape:
        - přestože S V C , V P
        - V O , i když V C
      notes: although-with(přestože) although-with(i_když)
  sentences:
    too-or-enough.1:
      say: S tahle=this:tenhle ulice=street | V je=be | M pro=for autobus=bus | C příliš=too@too-much-with(příliš) úzká=narrow .
      also: S V C M / M (V S) C
      not: příliš úzká > příliš úzký / příliš úzce @adjective-agrees / příliš mnoho úzká @word-not-needed(mnoho)
    too-or-enough.2:
      say: S [ ten=that ] nůž=knife | V není=not+be | C dost=enough@enough-with(dost) ostrý=sharp | M na=for:na krájení=cut+VERBAL_NOUN ananasu=pineapple+GENITIVE .
      also: S (V M) C / M (V S) C
    too-or-enough.3:
      say: V nemám=not+have+i | O dost=enough@number-takes-form(dost,GENITIVE) trpělivosti=patience+GENITIVE | M na=for:na hraní=play+VERBAL_NOUN šachů=chess .
      also: M V O / V M O
      not: trpělivosti > trpělivost / trpělivostí / trpělivá @number-takes-form(dost,GENITIVE)
    too-or-enough.4:
      say: P v=in oceánu=ocean | V je=be>exist | S@new-subject-last příliš=too@too-much-with(příliš) [ mnoho=much:mnoho ] plastu=plastic+GENITIVE .
      also:
        - S V P
        - v oceánu je plastu příliš mnoho.
        - plastu je v oceánu příliš mnoho.
      not: příliš mnoho plastu > příliš mnoho plast / příliš mnoho plastem @number-takes-form(mnoho,GENITIVE) / mnoho příliš plastu @word-before-word(příliš,mnoho)
    too-or-enough.5:
      say: V je=be | S váš=your:váš syn=son | C dost=enough@enough-with(dost) velký=big>old , | L2 aby=so-that | V2 cestoval=travel | M2 sám=alone ?
      also: (V S) C , L2 (V2 M2)
    against-expectation.1:
      say: L2 přestože=although@although-with(přestože) | V2 byla=be+PAST | S2 stezka=path | C2 strmá=steep , | V došli=reach:dojít+PAST | Vb jsme=AUXILIARY+we | P na=to:na vrchol=top .
      also: L2 (V2 S2) C2 , (V Vb P / P Vb V) / (V Vb P / P Vb V) , L2 (V2 S2) C2
      not: přestože > navzdory @word-for-this-sense(přestože,navzdory) / přes / kvůli @although-with(přestože)
    against-expectation.2:
      say: L2 i_když=although:i_když@although-with(i_když) | V2 je=be+she | C2 talentovaná=talented , | V nemá=not+have+she | O moc=much:moc sebevědomí=confidence .
      also:
        - (V O) , L2 V2 C2 / L2 V2 C2 , O V
        - i když je talentovaná, sebevědomí moc nemá.
        - i když je talentovaná, sebevědomí nemá moc.
        - sebevědomí moc nemá, i když je talentovaná.
      not: i_když > navzdory @word-for-this-sense(i_když,navzdory) / i_kdyby @word-for-this-sense(i_když,i_kdyby) / přes @although-with(i_když)
    against-expectation.3:
      say: V miluju=love+i | O své=my:svůj povolání=profession , | L2 i_když=although:i_když@although-with(i_když) | V2 je=be+it | T2 často=often | C2 stresující=stressful .
      also: (V O) , L2 (V2 T2) C2 / L2 (V2 T2) C2 , (V O)
    against-expectation.4:
      say: L2 přestože=although@although-with(přestože) | V2b se=REFLEXIVE | T2 často=often | V2 hádají=argue+they , | V respektují=respect-verb+they | Vb se=REFLEXIVE>each-other .
      also: L2 V2b V2 T2 , V Vb / V Vb , L2 V2b (T2 V2)
    against-expectation.5:
      say: V poznal=recognize+PAST+he | O mě=i+ACCUSATIVE , | L2 i_když=although:i_když@although-with(i_když) | V2b jsem=AUXILIARY+i | V2@verb-after-clitics měl=have+PAST>wear | O2 helmu=helmet .
      also: L2 V2b V2 O2 , V O
      not: i_když jsem měl > i_když měl jsem @clitic-second / navzdory jsem měl @word-for-this-sense(i_když,navzdory) / i_když jsem měla @form-matches-speaker
    story.1:
      say: S Tomova=tom+POSSESSIVE restaurace=restaurant | V je=be | M pro=for Nininu=nina+POSSESSIVE narozeninovou=birthday:narozeninový oslavu=party | C příliš=too malá=small .
    story.2:
      say: L2 přestože=although | V2 má=have | S2 Tom=tom>he | O2 dost=enough jídla=food | R2 pro=for všechny=everyone , | V má=have+he | O jen=only dvanáct=twelve židlí=chair+GENITIVE .
    story.3:
      say: L2 přestože=although | S2 pan_Silva=mr-silva | V2 nesnáší=hate | O2 hlasitou=loud hudbu=music , | M velkoryse=generously:velkoryse | V nabídne=offer+he | O svou=his:svůj zahradu=garden .
    story.4:
      say: T o=at:o půlnoci=midnight | V jsou=be | S studenti=student+PLURAL | M na=for:na tanec=dance:tanec | C příliš=too unavení=tired | L2 a=and | S2 hudba=music | V2 utichne=stop:utichnout .
      clauses: 2=main
    story.5:
      say: O@fragment-alone ještě=more:ještě jednu=one písničku=song:písnička , | X prosím=please , | L2 a=and | M2@fragment-alone trochu=a-little hlasitěji=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Čeho nemá Tom dost? | Židlí. | Jídla. | Talířů.
    - Kdo chce o půlnoci další písničku? | Pan Silva. | Nina. | Studenti.
