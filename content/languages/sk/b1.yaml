people-and-things:
  title: Ľudia a veci
  patterns:
    one-who-does:
      name: Opis podľa toho, čo niekto alebo niečo robí
      shape:
        - S V O , ktorý V …
        - S , ktorá V … , V C
      notes: relative-with(ktorý) relative-after-noun relative-word-form
      forms:
        - muž, ktorý
        - žena, ktorá
        - dieťa, ktoré
        - muži, ktorí
        - ženy, ktoré
    thing-acted-on:
      name: Opis veci podľa toho, čo sa s ňou robí
      shape:
        - S , ktorý V S , V C
        - S V O , ktorý si V+l
      notes: relative-word-form word-needed(ktorý) clitic-second
      forms:
        - koláč, ktorý vidím
        - muž, ktorého vidím
        - kniha, ktorú vidím
        - veci, ktoré vidím
  sentences:
    one-who-does.1:
      say: V poznám=know-person+i | O mechanika=mechanic , | S2 ktorý=RELATIVE+MASCULINE@relative-word-form | V2 opravuje=repair:opravovať | O2 staré=old motorky=motorcycle+PLURAL .
      clauses: 2=in-O
      also: V O , S2 O2 V2
      not: ktorý > ktorého / ktorá @relative-word-form / kto @relative-with(ktorý)
    one-who-does.2:
      say: S žena=woman , | S2 ktorá=RELATIVE+FEMININE@relative-word-form | V2 býva=live | P2 hore=upstairs , | V je=be | C architektka=architect:architektka .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C / C V S , S2 V2 P2
      not: ktorá > ktorý / ktorú @relative-word-form / kto @relative-with(ktorá)
    one-who-does.3:
      say: V je=be | S toto=this | C [ ten=that ] trajekt=ferry , | S2 ktorý=RELATIVE+MASCULINE@relative-with(ktorý) | V2 ide=go | P2 na=to:na ostrov=island ?
      clauses: 2=in-C
      also:
        - S V C , S2 V2 P2
        - (V S) C , S2 P2 V2
    one-who-does.4:
      say: V potrebujeme=need+we | O dobrovoľníkov=volunteer+PLURAL , | S2 ktorí=RELATIVE+PLURAL@relative-word-form | M2 plynule=fluently | V2 hovoria=speak | O2 dvoma=two jazykmi=language+PLURAL+INSTRUMENTAL .
      clauses: 2=in-O
      also:
        - V O , S2 V2 (M2 O2)
        - V O , S2 O2 V2 M2
      not: ktorí > ktorých / ktoré / ktorá @relative-word-form
    one-who-does.5:
      say: S [ moji=my ] susedia=neighbor+PLURAL | V majú=have | O šteniatko=puppy , | S2 ktoré=RELATIVE+NEUTER@relative-word-form | T2 celú=whole>all noc=night | V2 šteká=bark .
      clauses: 2=in-O
      also: S V O , S2 V2 T2
    thing-acted-on.1:
      say: S koláč=pie , | O2 ktorý=RELATIVE+ACCUSATIVE@relative-word-form | V2 upiekol=bake+PAST | S2@new-subject-last Tom=tom , | V je=be | C výborný=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , V C / C V S , O2 (S2 V2)
      not: ktorý > ktorého / ktorú / ktoré @relative-word-form
    thing-acted-on.2:
      say: V nemôžem=not+can+i | Vb otvoriť=open | O dokument=document , | O2 ktorý=RELATIVE+ACCUSATIVE@relative-with(ktorý) | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics poslali=send+PAST .
      clauses: 2=in-O
      also:
        - O , O2 V2b V2 , (V Vb)
        - V O , O2 V2b V2 , Vb
      not: ktorý ste poslali > ste poslali @word-needed(ktorý) / ktorý poslali ste @clitic-second / ktorú ste poslali @relative-word-form
    thing-acted-on.3:
      say: S Sára=sara | V má=have>wear | P [ na=on>wear sebe=self>wear ] | O náhrdelník=necklace , | O2 ktorý=RELATIVE+ACCUSATIVE@relative-word-form | R2 jej=she+DATIVE | V2@verb-before-new-subject dal=give+PAST | S2@new-subject-last Omar=omar .
      clauses: 2=in-O
      also:
        - S (V P) O , O2 R2 (S2 V2)
        - P V S O , O2 R2 (S2 V2)
    thing-acted-on.4:
      say: S účtovník=accountant , | O2 ktorého=RELATIVE+ACCUSATIVE@relative-word-form | V2b sme=AUXILIARY+we | V2@verb-after-clitics zamestnali=hire+PAST , | V je=be | C veľmi=very spoľahlivý=reliable .
      clauses: 2=in-S
      also: C V S , O2 V2b V2
      not: ktorého > ktorý / ktorému / ktorú @relative-word-form
    thing-acted-on.5:
      say: P kde=where | V sú=be | S [ tie=that ] suveníry=souvenir+PLURAL , | O2 ktoré=RELATIVE+PLURAL@relative-word-form | V2b si=AUXILIARY+you | V2@verb-after-clitics kúpil=buy+PAST ?
      clauses: 2=in-S
    story.1:
      say: S Mia=mia | V nemôže=not+can | Vb nájsť=find | O rukavice=glove+PLURAL , | O2 ktoré=RELATIVE | V2 uplietla=knit+she | T2 minulú=last-previous zimu=winter .
      clauses: 2=in-O
    story.2:
      say: V opýta=ask+she | Vb sa=REFLEXIVE | O pána_Silvu=mr-silva , suseda=neighbor , | S2 ktorý=RELATIVE | V2b si=REFLEXIVE | O2 všetko=everything | V2 všimne=notice .
      clauses: 2=in-O
    story.3:
      say: V poznám=know-person+i | O zlodejku=thief:zlodejka , | S2 ktorá=RELATIVE | V2 kradne=steal:kradnúť | O2 mäkké=soft teplé=warm veci=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P v=in jeho=his pivnici=basement | V spia=sleep | Pb na=on rukaviciach=glove+PLURAL | S@new-subject-last tri=three maličké=tiny mačiatka=kitten+PLURAL .
    story.5:
      say: S Mia=mia | R ich=their mame=mother+DATIVE | V@focus-last odpustí=forgive | L2 a=and | V2 prinesie=bring | R2 jej=she+DATIVE | O2 aj=also šál=scarf .
      clauses: 2=main
  questions:
    - Kde sú rukavice? | V pivnici. | V záhrade. | Pod posteľou.
    - Čo Mia prinesie mačacej mame? | Šál. | Trochu mlieka. | Vankúš.

arrangements:
  title: Dohody
  patterns:
    real-condition:
      name: Čo sa stane, ak sa splní podmienka
      shape:
        - ak S V , S V
        - S V , ak S V
      notes: condition-with(ak) tense-matches-time clitic-second
      forms:
        - pršať → ak bude pršať
        - dostať → ak dostane
    exception-or-requirement:
      name: Jediná výnimka alebo požiadavka
      shape:
        - S V , ak ne+V
        - S V , pokiaľ V
      notes: unless-with(ak_ne-) as-long-as-with(pokiaľ)
  sentences:
    real-condition.1:
      say: L2 ak=if@condition-with(ak) | V2 bude=FUTURE@tense-matches-time | T2 zajtra=tomorrow | V2b pršať=rain-verb , | V zrušíme=cancel+we+FUTURE | O piknik=picnic .
      also:
        - L2 (T2 V2 V2b / V2 (T2 V2b)) , (V O) / (V O) , L2 (T2 V2 V2b / V2 (T2 V2b))
        - O , L2 (T2 V2) V2b , V
      not: ak bude > keby bude @word-for-this-sense(ak,keby) / či bude @word-for-this-sense(ak,či) / ak je @auxiliary-forms-tense(bude,FUTURE)
    real-condition.2:
      say: L2 ak=if@condition-with(ak) | V2b sa=REFLEXIVE | V2@verb-after-clitics zaregistrujete=register+you:vy | T2@focus-last dnes=today , | V dostanete=get+you:vy+FUTURE | O zľavu=discount .
      also: L2 V2b (V2 T2) , (V O) / (V O) , L2 V2b (V2 T2)
      not: ak sa zaregistrujete > ak zaregistrujete sa @clitic-second / keby sa zaregistrujete @word-for-this-sense(ak,keby) / ak sa budete zaregistrovať @perfective-for-whole
    real-condition.3:
      say: T okamžite=immediately | R mi=i+DATIVE | V@verb-before-clause zavolajte=call+IMPERATIVE , | L2 ak=if@condition-with(ak) | V2b sa=REFLEXIVE | S2 bolesť=pain | V2 zhorší=bad:zhoršiť_sa>become+bad+COMPARATIVE .
      also: L2 V2b (S2 V2) , (T R V / V R T) / (T R V / V R T) , L2 V2b (S2 V2)
    real-condition.4:
      say: L2 ak=if@condition-with(ak) | S2 Leo=leo | V2 dostane=get+FUTURE | O2 vízum=visa , | V poletí=fly+he+FUTURE | P do=to Indie=india .
      also:
        - L2 (S2 (V2 O2) / V2 S2 O2) , V P / S2 V P , L2 (V2 O2) / P (S2 V) , L2 V2 O2
        - S2 , L2 V2 O2 , V P / L2 V2 O2 , (S2 V) P / V P , L2 S2 V2 O2
      not: ak > keby @word-for-this-sense(ak,keby) / či @word-for-this-sense(ak,či) / aby @condition-with(ak)
    real-condition.5:
      say: V môžem=can+i | Vb dostať=get | O peniaze=money>refund | P späť=back>refund , | L2 ak=if@condition-with(ak) | E2 [ mi=i+DATIVE ] | S2 sandále=sandal+PLURAL | V2 nebudú=not+FUTURE sedieť=fit ?
      also:
        - V (Vb (O P) / O Vb P) , L2 E2 (S2 V2) / L2 E2 (S2 V2) , V Vb (O P)
        - L2 E2 (S2 V2) , V O Vb P
        - môžem dostať peniaze späť, ak mi nebudú sandále sedieť?
        - môžem dostať späť peniaze, ak mi nebudú sandále sedieť?
        - ak mi nebudú sandále sedieť, môžem dostať peniaze späť?
        - ak mi nebudú sandále sedieť, môžem dostať späť peniaze?
    exception-or-requirement.1:
      say: V nezavolám=not+call+i+FUTURE | R ti=you+DATIVE , | L2 ak=if>unless@unless-with(ak_ne-) | S2@clitic-second to=it | V2 nebude=not+be+FUTURE | C2 naliehavé=urgent .
      also: L2 S2 V2 C2 , V R
      not: ak to nebude > ak to nie bude @negative-in-verb / keby to nebude @word-for-this-sense(ak,keby) / ak to nebudú @verb-agrees
    exception-or-requirement.2:
      say: V môžeš=may-allowed:môcť+you | Vb si=REFLEXIVE | Vc požičať=borrow | O [ moju=my ] dodávku=van , | L2 pokiaľ=as-long-as@as-long-as-with(pokiaľ) | V2 budeš=FUTURE+you | V2b šoférovať=drive | M2 opatrne=carefully .
      also: (V Vb (Vc O) / O Vb V Vc) , L2 V2 (V2b M2) / L2 V2 (V2b M2) , (V Vb (Vc O) / O Vb V Vc)
      not: budeš šoférovať > budeš šoféruje / budeš šoférovala @verb-form-after(budeš,INFINITIVE) / šoférovať @word-needed(budeš)
    exception-or-requirement.3:
      say: L2 ak=if>unless@unless-with(ak_ne-) | V2 nebudeme=not+FUTURE+we mať=have | O2 rezerváciu=reservation , | V nedostaneme=not+get+we+FUTURE | O stôl=table .
      also: L2 (V2 O2) , (V O) / (V O) , L2 (V2 O2)
    exception-or-requirement.4:
      say: S akýkoľvek=any hostel=hostel | V je=be | C v_poriadku=fine-acceptable , | L2 pokiaľ=as-long-as@as-long-as-with(pokiaľ) | V2 je=be+it | C2 čistý=clean .
      also:
        - L2 V2 C2 , (S V C / V C S / C V S / V S C) / S , L2 V2 C2 , V C
        - C V S , L2 V2 C2
      not: pokiaľ je čistý > odkiaľ je čistý @word-for-this-sense(pokiaľ,odkiaľ) / pokiaľ je čistá / pokiaľ je čisté @adjective-agrees
    exception-or-requirement.5:
      say: S orchester=orchestra | V bude=FUTURE | Vb hrať=play-music | P vonku=outdoors , | L2 ak=if>unless@unless-with(ak_ne-) | V2 nebude=not+exist+FUTURE | S2@new-subject-last búrka=storm .
      also:
        - L2 V2 S2 , (S V) Vb P / S , L2 V2 S2 , V Vb P / P V S Vb , L2 V2 S2
        - S V P Vb , L2 V2 S2 / L2 V2 S2 , (S V) P Vb / S V Vb P , L2 S2 V2 / L2 S2 V2 , (S V) Vb P
    story.1:
      say: L2 ak=if | R2 nám=we+DATIVE | T2 v=on:v sobotu=saturday | V2 postrážiš=babysit:postrážiť+you | O2@object-after-verb dcéru=daughter>babysit , | V uvarím=cook:uvariť+i | R ti=you+DATIVE | O večeru=dinner .
    story.2:
      say: S Nina=nina | V váha=hesitate , | L2 pretože=because | V2b si=REFLEXIVE | T2 stále=still | V2 pamätá=remember+she | O2 jeho=his hroznú=horrible kapustovú=cabbage:kapustový polievku=soup .
    story.3:
      say: L2 ak=if>unless | R2 nám=we+DATIVE | V2@verb-after-clitics nepomôžeš=not+help+you , | V prídeme=miss-event+we | M so=with>and Sárou=sara | O o=about>miss-event džezový=jazz:džezový koncert=concert .
    story.4:
      say: V prídem=come+i , | L2 pokiaľ=as-long-as | V2 sľúbiš=promise+you , | L3 že=that-clause | V3 nebudeš=not+FUTURE+you variť=cook !
      clauses: 3=O2
    story.5:
      say: T v=on:v sobotu=saturday | S Omar=omar | V objedná=order | O pizzu=pizza | L2 a=and | S2 jeho=his dcéra=daughter | R2 Nine=nina+DATIVE | M2 srdečne=warmly | V2 poďakuje=thank .
      clauses: 2=main
  questions:
    - Kam chcú ísť Omar a Sára? | Na koncert. | Na svadbu. | Do reštaurácie.
    - Čo musí Omar sľúbiť? | Že nebude variť. | Že nebude meškať. | Že nebude spievať.

what-happened:
  title: Čo sa prihodilo
  patterns:
    background-and-event:
      name: Čo prebiehalo, keď sa niečo stalo
      shape:
        - S V+l O , keď V+l S
        - kým S V+l , S V+l
      notes: background-and-event(žehlil,zazvonil) imperfective-for-ongoing perfective-for-whole
      forms:
        - zvonil → zazvonil
        - prechádzal → prešiel
        - robil → urobil
    before-after-doing:
      name: Jeden dej pred druhým alebo po ňom
      shape:
        - skôr ako V , S V
        - keď V , S V
        - pred V+ním S V
        - po V+ní S V
      notes: before-with(skôr_ako) after-with(po) preposition-takes-case(pred,INSTRUMENTAL)
      forms:
        - podpísať → pred podpísaním
        - vybaliť → po vybalení
  sentences:
    background-and-event.1:
      say: V žehlil=iron-verb+IMPERFECTIVE@background-and-event(žehlil,zazvonil) | Vb som=AUXILIARY+i | O košeľu=shirt , | L2 keď=when-link | V2 zazvonil=ring-verb+PERFECTIVE | S2@new-subject-last telefón=phone .
      also:
        - V Vb O , L2 S2 V2 / L2 (V2 S2) , V Vb O
        - O Vb V , L2 (V2 S2)
      not: žehlil som > som žehlil @clitic-second / bol som žehliaci @imperfective-for-ongoing / žehlila som @form-matches-speaker
    background-and-event.2:
      say: S Nina=nina | Vb si=REFLEXIVE>her | V poranila=hurt-injure+PERFECTIVE | O zápästie=wrist , | L2 keď=when-link>while | V2 hrala=play+she+IMPERFECTIVE@background-and-event(hrala,poranila) | O2 tenis=tennis .
      also:
        - (S Vb O V / O Vb S V) , L2 V2 O2 / L2 (S V2) O2 , V Vb O / L2 V2 O2 , (S Vb V / V Vb S) O / S Vb , L2 V2 O2 , V O
        - L2 V2 S O2 , V Vb O / L2 V2 O2 , S Vb O V
      not: hrala > hrá @tense-matches-time / hral @verb-agrees-gender / hrajúca @imperfective-for-ongoing
    background-and-event.3:
      say: V prechádzali=cross+IMPERFECTIVE@imperfective-for-ongoing | Vb sme=AUXILIARY+we | P [ cez=across ] most=bridge , | L2 keď=when-link | V2b sa=REFLEXIVE | V2@verb-after-clitics zastavil=stop:zastaviť_sa+PERFECTIVE@perfective-for-whole | S2@new-subject-last motor=engine .
      also: (V Vb P / P Vb V) , L2 V2b (V2 S2) / L2 V2b (V2 S2) , V Vb P
      not: sa zastavil > zastavil sa @clitic-second / sa zastaví @tense-matches-time / sa zastavila @verb-agrees-gender
    background-and-event.4:
      say: L2 kým=while | S2 všetci=everyone | V2 spali=sleep+IMPERFECTIVE@background-and-event(spali,vošiel) , | P do=into domu=house | V@verb-before-new-subject vošiel=enter+PERFECTIVE | S@new-subject-last zlodej=burglar .
      also:
        - L2 S2 V2 , (V P S / S V P / V S P) / (P V S / S V P) , L2 S2 V2 / S , L2 S2 V2 , V P
        - L2 S2 V2 , (S P V / P S V) / (V P S / S P V) , L2 S2 V2 / P , L2 S2 V2 , V S
      not: kým všetci spali > počas všetci spali @word-for-this-sense(kým,počas) / kým všetci spal / kým všetci spať @verb-agrees
    background-and-event.5:
      say: O čo=what | Vb ste=AUXILIARY+you:vy | V@verb-after-clitics robili=do+IMPERFECTIVE@imperfective-for-ongoing , | L2 keď=when-link | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics začuli=hear:začuť+PERFECTIVE | O2 výbuch=explosion ?
      also: O Vb V , L2 V2b O2 V2 / L2 V2b (V2 O2) , O Vb V
    before-after-doing.1:
      say: V umy=wash+IMPERATIVE | Vb si=REFLEXIVE>your | O ruky=hand+PLURAL , | L2 skôr=earlier>before@before-with(skôr_ako) ako=than>before | V2b sa=REFLEXIVE | V2@verb-after-clitics dotkneš=touch+you | O2 rany=wound+GENITIVE .
      also: V Vb O , L2 V2b O2 V2 / L2 V2b (V2 O2) , V Vb O / O Vb V , L2 V2b (V2 O2)
      not: skôr ako > skôr od / pred / pred ako @before-with(skôr_ako)
    before-after-doing.2:
      say: T po=after@after-with(po) vybalení=unpack+VERBAL_NOUN kufra=suitcase+GENITIVE | Vb si=REFLEXIVE | S Mia=mia | M krátko=short:krátko | V zdriemla=nap:zdriemnuť_si>take+nap .
      also:
        - S Vb (T M V) / T Vb S V M
        - T Vb M (S V) / M Vb S V T
      not: vybalení > vybalenie / vybaliť / vybalením @preposition-takes-case(po,LOCATIVE)
    before-after-doing.3:
      say: L2 skôr=earlier>before@before-with(skôr_ako) ako=than>before | V2 idem=go+i | P2 na=to:na ryby=fish+PLURAL>fish-verb , | T vždy=always | V skontrolujem=check+i | O predpoveď_počasia=forecast .
      also:
        - (T V O) , L2 V2 P2 / L2 V2 P2 , (T V O) / T , L2 V2 P2 , V O
        - (O T V / T O V / T V O) , L2 P2 V2
    before-after-doing.4:
      say: L2 keď=when-link>after | V2b sa=REFLEXIVE | S2 maslo=butter | V2 roztopí=melt+PERFECTIVE@perfective-for-whole , | V pridaj=add+IMPERATIVE | O ostatné=other:ostatný suroviny=ingredient+PLURAL .
      also:
        - L2 V2b V2 S2 , V O / (V O) , L2 V2b (S2 V2)
        - L2 V2b (S2 V2) , O V
    before-after-doing.5:
      say: O@topic-first dohodu=agreement | T pred=before@before-with(pred) podpísaním=sign+VERBAL_NOUN | V@focus-last prediskutovali=discuss+they .
      also: (O T V)
      not: podpísaním > podpísanie / podpísať / podpísali @preposition-takes-case(pred,INSTRUMENTAL)
    story.1:
      say: S Leo=leo | V čakal=wait | M s=with Miou=mia | P na=on>at letisku=airport , | L2 keď=when-link | V2b si=REFLEXIVE | V2@verb-after-clitics všimol=notice+he | O2 problém=problem .
    story.2:
      say: T pred=before odchodom=leave:odchod z=from domu=home:dom | Vb som=AUXILIARY+i | V@verb-after-clitics dal=give>put | O pas=passport | P na=on>in bezpečné=safe miesto=place , | L2 ale=but | P2 kam=where-to>where ?
      clauses: 2=main
    story.3:
      say: L2 keď=when-link>after | S2 Mia=mia | V2 prehľadala=search-through | O2 všetku=all jeho=his batožinu=luggage , | V vzdychla=sigh | Vb si=REFLEXIVE | L3 a=and | V3 sadla=sit-down | V3b si=REFLEXIVE .
      clauses: 3=main
    story.4:
      say: S Leo=leo | T práve=just | V volal=call:volať | O taxík=taxi , | L2 keď=when-link | V2b sa=REFLEXIVE | T2 zrazu=suddenly | V2 zachichotala=giggle+she .
    story.5:
      say: O čo=what | X@clitic-second to=EMPHASIS | V držíš=hold+you | P v=in druhej=second>other ruke=hand ?
  questions:
    - Kde bol pas? | V Leovej ruke. | V Leovej batožine. | U Lea doma.
    - Čo robil Leo, keď sa Mia zachichotala? | Volal taxík. | Kupoval lístok. | Otváral kufor.

goals:
  title: Ciele
  patterns:
    own-purpose:
      name: S akým cieľom niečo robíte
      shape:
        - S V , aby V+l O
        - V , aby som V+l O
      notes: purpose-with(aby) verb-form-after(aby,PAST) clitic-second
      forms:
        - aby som získal, aby si získal
        - aby získal, aby získala
        - aby sme získali, aby ste získali, aby získali
    purpose-for-others:
      name: Keď niečo robíte pre druhého
      shape:
        - S V , aby S mohol V+ť
        - S V , aby S ne+V+l
      notes: purpose-for-other-with(aby) verb-form-after(aby,PAST) verb-agrees-gender
  sentences:
    own-purpose.1:
      say: S Tom=tom | V šetrí=save-money | O [ peniaze=money ] , | L2 aby=so-that@purpose-with(aby) | V2b [ si=REFLEXIVE ] | V2@verb-after-clitics otvoril=open@verb-form-after(aby,PAST) | O2 reštauráciu=restaurant .
      also:
        - L2 V2b V2 O2 , S V O / S V2b V O , L2 V2 O2 / L2 V2b S V2 O2 , V O / S O V , L2 V2b V2 O2
        - S V O , L2 V2b O2 V2 / L2 V2b V2 O2 , V S O / S , L2 V2b V2 O2 , V O
      not: otvoril > otvoriť / otvorí @verb-form-after(aby,PAST) / otvorila @verb-agrees-gender
    own-purpose.2:
      say: V cvičím=practice-verb+i>do+i | O jogu=yoga , | L2 aby=so-that@purpose-with(aby) | V2b som=AUXILIARY+i | V2@verb-after-clitics znížila=reduce | O2 stres=stress .
      also:
        - O V , L2 V2b V2 O2 / L2 V2b V2 O2 , V O
        - V O , L2 V2b O2 V2
      not: som znížila > znížiť @verb-form-after(aby,PAST) / znížila som @clitic-second / som znížil @form-matches-speaker
    own-purpose.3:
      say: S Nina=nina | M usilovne=hard-adv | V študuje=study , | L2 aby=so-that@purpose-with(aby) | V2 získala=get:získať | O2 štipendium=scholarship .
      also:
        - S V M , L2 V2 O2 / L2 V2 O2 , S (M V) / L2 S V2 O2 , (M V)
        - S (M V) , L2 O2 V2 / S , L2 V2 O2 , (M V)
      not: získala > získať / získa @verb-form-after(aby,PAST) / získal @verb-agrees-gender
    own-purpose.4:
      say: V vyšli=climb:vyjsť | Vb sme=AUXILIARY+we | P na=on kopec=hill , | L2 aby=so-that@purpose-with(aby) | V2b sme=AUXILIARY+we | V2@verb-after-clitics videli=see>watch | O2 východ_slnka=sunrise .
      also:
        - P Vb V , L2 V2b V2 O2 / L2 V2b V2 O2 , V Vb P
        - (V Vb P / P Vb V) , L2 V2b O2 V2
    own-purpose.5:
      say: V stlačte=press+IMPERATIVE | O zelené=green tlačidlo=button , | L2 aby=so-that@purpose-with(aby) | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics potvrdili=confirm | O2 platbu=payment .
      also: V O , L2 V2b O2 V2 / L2 V2b (V2 O2) , V O
    purpose-for-others.1:
      say: V hovorte=speak+IMPERATIVE | M pomaly=slowly , | L2 aby=so-that@purpose-for-other-with(aby) | V2b som=AUXILIARY+i | V2@verb-after-clitics mohol=can | O2 všetko=everything | V2c preložiť=translate .
      also:
        - V M , L2 V2b (V2 V2c O2 / O2 V2 V2c) / L2 V2b (V2 (V2c O2) / O2 V2 V2c) , V M
        - M V , L2 V2b (V2 (V2c O2) / O2 V2 V2c)
      not: som mohol > môžem @verb-form-after(aby,PAST) / mohol som @clitic-second / som mohla @form-matches-speaker
    purpose-for-others.2:
      say: S Omar=omar | V zatiahol=close:zatiahnuť | O závesy=curtain+PLURAL , | L2 aby=so-that@purpose-for-other-with(aby) | S2 Sára=sara | V2 mohla=can | V2b spať=sleep .
      also:
        - S (V O) , L2 (S2 V2) V2b / L2 (S2 V2) V2b , (S V) O
        - O (S V) , L2 (S2 V2) V2b / S , L2 (S2 V2) V2b , V O
      not: mohla > môže / môcť @verb-form-after(aby,PAST) / mohol @verb-agrees-gender
    purpose-for-others.3:
      say: V podržím=hold:podržať+i+FUTURE | R [ vám=you:vy+DATIVE ] | O@object-after-verb rebrík=ladder , | L2 aby=so-that@purpose-for-other-with(aby) | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics nespadli=not+fall .
      also: O R V , L2 V2b V2 / L2 V2b V2 , (V R O / O R V)
    purpose-for-others.4:
      say: V šepkáme=whisper+we , | L2 aby=so-that@purpose-for-other-with(aby) | O2 nás=we+ACCUSATIVE | S2 deti=child+PLURAL | V2 nepočuli=not+hear .
      also:
        - V , L2 O2 V2 S2 / L2 O2 (S2 V2) , V
        - V , L2 S2 O2 V2
      not: nepočuli > nepočujú / nepočuť @verb-form-after(aby,PAST) / nepočulo @verb-agrees
    purpose-for-others.5:
      say: V nakreslila=draw+she | O schému=diagram , | L2 aby=so-that@purpose-for-other-with(aby) | O2 [ to=it ] | S2 všetci=everyone | V2 pochopili=understand:pochopiť .
      also: (V O) , L2 O2 (S2 V2) / L2 O2 (S2 V2) , V O
    story.1:
      say: S Tom=tom | V predá=sell | O dodávku=van , | L2 aby=so-that | V2 mohol=can | V2b kúpiť=buy | O2 vybavenie=equipment | P2 do=into>for svojej=his:svoj novej=new reštaurácie=restaurant .
    story.2:
      say: T v=on:v prvý=first večer=evening | V nejde=not+go>not+exist | P v=in celej=whole štvrti=neighborhood | S@new-subject-last elektrina=electricity .
    story.3:
      say: S pán_Silva=mr-silva | V prinesie=bring | O sviečky=candle+PLURAL , | L2 aby=so-that | S2 Tom=tom | V2 mohol=can | V2b variť=cook .
    story.4:
      say: S jediné=only-adj rozžiarené=bright:rozžiarený okno=window na=on ulici=street | T čoskoro=soon | V priláka=attract | O zvedavý=curious dav=crowd .
    story.5:
      say: T nasledujúci=next:nasledujúci večer=evening | S Tom=tom | V zhasne=turn-off:zhasnúť | O svetlá=light-lamp+PLURAL | M@focus-last sám=self:sám .
  questions:
    - Čo Tom predá? | Dodávku. | Sporák. | Byt.
    - Čo privedie ľudí do reštaurácie? | Svetlo v okne. | Vôňa jedla. | Nízke ceny.

passing-it-on:
  title: Z druhej ruky
  patterns:
    reporting-statements:
      name: Čo niekto povedal
      shape: S povedal R , že S V
      notes: that-clause-with(že) reported-tense-stays
      forms:
        - „Som unavená.“ → Povedala, že je unavená.
        - „Prídem.“ → Povedal, že príde.
    question-inside:
      name: Otázka vnútri vety
      shape:
        - S V , kde V S
        - S V , či V S C
      notes: indirect-question-with(či) question-word-first reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S Sára=sara | V povedala=say+PAST , | L2 že=that-clause | V2 je=be+she@reported-tense-stays | C2 vyčerpaná=exhausted .
      clauses: 2=O
      not: že je > aby je / čo je @that-clause-with(že) / že byť @verb-agrees
    reporting-statements.2:
      say: S prenajímateľ=landlord | R mi=i+DATIVE | V povedal=tell+PAST , | L2 že=that-clause | S2 nájomné=rent-noun | V2 zahŕňa=include@reported-tense-stays | O2 [ aj=also ] elektrinu=electricity .
      clauses: 2=O
      also: S R V , L2 S2 O2 V2 / V R S , L2 S2 V2 O2
      not: mi povedal > povedal mi @clitic-second / ma povedal / ja povedal @receiver-case(DATIVE)
    reporting-statements.3:
      say: S Nina=nina | V hovorí=say:hovoriť , | L2 že=that-clause@that-clause-with(že) | V2 je=be+she | C2 alergická=allergic | O2@detail-after-description na=on>to arašidy=peanut+PLURAL .
      clauses: 2=O
      also: S V , L2 (V2 O2) C2
    reporting-statements.4:
      say: V povedal=tell+PAST | Vb si=AUXILIARY+you | R mi=i+DATIVE , | L2 že=that-clause | S2 [ tá=that ] omáčka=sauce | V2 nie=not je=be@reported-tense-stays | C2 pikantná=spicy !
      clauses: 2=O
      also: V Vb R , L2 S2 C2 V2
    reporting-statements.5:
      say: S letecká_spoločnosť=airline | V oznámila=announce+PAST , | L2 že=that-clause | S2 let=flight | V2 bude=FUTURE@reported-tense-stays | V2b meškať=be+late:meškať .
      clauses: 2=O
      also: S V , L2 V2 (S2 V2b)
      not: bude meškať > by meškať @reported-tense-stays / bude mešká @verb-form-after(bude,INFINITIVE) / budú meškať @verb-agrees
    question-inside.1:
      say: V viete=know+you:vy , | P2 kde=where@indirect-question-with(kde) | V2 je=be | S2 najbližšia=near-adj+SUPERLATIVE lekáreň=pharmacy ?
      clauses: 2=O
      also: V , P2 S2 V2
      not: viete , kde > poznáte , kde @word-for-this-sense(vedieť,poznať) / viete , kam @word-for-this-sense(kde,kam) / viete , či kde @word-not-needed(či)
    question-inside.2:
      say: S Mia=mia | Vb sa=REFLEXIVE | V opýtala=ask+PAST , | L2 či=whether@indirect-question-with(či) | V2 je=be@reported-tense-stays | S2 doručenie=delivery | C2 zadarmo=free-of-charge:zadarmo .
      clauses: 2=O
      also:
        - S Vb V , L2 S2 V2 C2
        - S Vb V , L2 V2 C2 S2
      not: či > ak @word-for-this-sense(či,ak) / keby / aby @indirect-question-with(či)
    question-inside.3:
      say: V nepamätám=not+remember+i | Vb si=REFLEXIVE , | M2 koľko=how-much@indirect-question-with(koľko) | V2 stojí=cost | S2 poistenie=insurance .
      clauses: 2=O
      also: V Vb , M2 S2 V2 / M2 (V2 S2) , Vb V
    question-inside.4:
      say: S profesorka=professor:profesorka | V vysvetlila=explain+PAST , | M2 prečo=why@indirect-question-with(prečo) | S2 experiment=experiment | V2 zlyhal=fail+PAST .
      clauses: 2=O
      also:
        - S V , M2 V2 S2
        - M2 (S2 V2) , (S V)
    question-inside.5:
      say: V mohli=can | Vb by=CONDITIONAL ste=AUXILIARY+you:vy | Vc skontrolovať=check , | L2 či=whether@indirect-question-with(či) | T2 [ už=already ] | V2 prišiel=arrive+PAST | S2@new-subject-last môj=my balík=package ?
      clauses: 2=O
      also:
        - V Vb Vc , L2 (S2 T2) V2
        - V Vb Vc , L2 V2 T2 S2
      not: či > ak @word-for-this-sense(či,ak) / čo / ktorý @indirect-question-with(či)
    story.1:
      say: S Leo=leo | V povie=tell | R Tomovi=tom+DATIVE , | L2 že=that-clause | T2 dnes_večer=tonight | V2@verb-before-new-subject príde=come | S2@new-subject-last slávny=famous gastronomický=food:gastronomický kritik=critic .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V nevie=not+know , | C2 kto=who | S2 ten=that kritik=critic | V2 je=be , | L3 a=and tak=so:tak | S3 každý=every hosť=guest | V3 dostane=get | O3 dezert=dessert zadarmo=free-of-charge:zadarmo .
      clauses: 2=O 3=main
    story.3:
      say: T o=at:o polnoci=midnight | S Leo=leo | V zavolá=call | L2 a=and | V2 opýta=ask | V2b sa=REFLEXIVE , | L3 či=whether | S3 večer=evening | V3 dopadol=go:dopadnúť | M3 dobre=well .
      clauses: 2=main 3=O2
    story.4:
      say: S všetci=everyone | V boli=be | C nadšení=delighted , | L2 ale=but | S2 ktorý=which hosť=guest | V2 bol=be | C2 ten=that kritik=critic ?
      clauses: 2=main
    story.5:
      say: X prepáč=sorry , | V pomýlil=confuse-mix-up | Vb som=AUXILIARY+i si=REFLEXIVE | O dátum=date , | S2 tá=that kritička=critic:kritička | V2 príde=come | T2@focus-last zajtra=tomorrow .
      clauses: 2=main
  questions:
    - Čo dá Tom každému hosťovi? | Dezert. | Kávu. | Zľavu.
    - Prečo sa Leo ospravedlňuje? | Pomýlil si deň. | Zabudol zaplatiť. | Zobudil Toma.

at-work:
  title: V práci
  patterns:
    asking-someone-to:
      name: Keď niekoho žiadate alebo mu niečo prikazujete
      shape:
        - S požiadal O , aby V+l
        - S povedal R , aby V+l
        - S chce , aby som V+l
      notes: ask-someone-with(aby) verb-form-after(aby,PAST) clitic-cluster
    how-long-since:
      name: Ako dlho a odkedy
      shape:
        - S V už T
        - S V od T
        - S V , odkedy S V+l
      notes: present-for-continuing duration-with(už) since-with(od)
      forms:
        - utorok → od utorka
        - tri hodiny → už tri hodiny
  sentences:
    asking-someone-to.1:
      say: S pani_Nováková=ms-novak | V požiadala=ask-request | O Miu=mia , | L2 aby=so-that@ask-someone-with(aby) | V2 pripravila=prepare | O2 prezentáciu=presentation .
      clauses: 2=Ob
      also: S (V O) , L2 (V2 O2)
      not: pripravila > pripravuje / pripraví @verb-form-after(aby,PAST) / pripravil @verb-agrees-gender
    asking-someone-to.2:
      say: S [ moja=my ] šéfka=boss:šéfka | R mi=i+DATIVE | V povedala=tell-instruct , | L2 aby=so-that@ask-someone-with(aby) | V2b som=AUXILIARY+i | V2@verb-after-clitics aktualizovala=update | O2 webovú_stránku=website .
      clauses: 2=O
      also:
        - S R V , L2 V2b O2 V2
        - V R S , L2 V2b V2 O2
    asking-someone-to.3:
      say: V chcete=want+you:vy , | L2 aby=so-that@ask-someone-with(aby) | V2b som=AUXILIARY+i sa=REFLEXIVE | V2@verb-after-clitics zúčastnila=attend | O2 na=on porade=meeting ?
      clauses: 2=O
      also: V , L2 V2b O2 V2
      not: aby som sa > že som sa / ma sa @ask-someone-with(aby) / aby sa som @clitic-cluster
    asking-someone-to.4:
      say: S Omar=omar | V povedal=tell-instruct | R [ svojim=his:svoj ] študentom=student+PLURAL+DATIVE , | L2 aby=so-that@ask-someone-with(aby) | O2 ho=he+ACCUSATIVE | V2@verb-after-clitics neprerušovali=not+interrupt .
      clauses: 2=O
      also: S R V , L2 O2 V2 / R S V , L2 O2 V2
      not: ho neprerušovali > neprerušovali ho @clitic-second / ho neprerušovať / ho neprerušujú @verb-form-after(aby,PAST)
    asking-someone-to.5:
      say: X [ prosím=please ] , | V požiadajte=ask-request+IMPERATIVE | O ich=they+ACCUSATIVE , | L2 aby=so-that@ask-someone-with(aby) | O2@topic-before-comment tovar=goods | V2 doručili=deliver | T2@focus-last v=on:v pondelok=monday .
      clauses: 2=Ob
      also:
        - (X , V O / V O , X) , L2 (O2 V2 T2) / V O , L2 (O2 V2) T2 , X
        - V O , L2 T2 (V2 O2) , X
    how-long-since.1:
      say: S Sára=sara | V pracuje=work@present-for-continuing | P na=on>at tejto=this klinike=clinic | X@particle-before-focus(už) [ už=already>for-duration ] | T@focus-last šesť=six rokov=year+PLURAL .
      also:
        - (S (V P) / P (S V)) X T / S X T (V P) / S V X T P / S X (V P) T / S X V T P / X T (S V) P
        - X T P V S / P X T V S / P (S X-T) V
      not: už šesť rokov > pre šesť rokov @word-not-needed(pre) / už šesť roky / už šesť rok @number-takes-form(šesť,GENITIVE)
    how-long-since.2:
      say: T ako_dlho=how-long | V ste=be+you:vy@present-for-continuing | X [ už=already ] | C novinárom=journalist+INSTRUMENTAL ?
      also:
        - T X V C
        - T X V C
    how-long-since.3:
      say: O@topic-first na=on>for vaše=your:váš rozhodnutie=decision | V čakáme=wait+we@present-for-continuing | T@focus-last od=since@since-with(od) utorka=tuesday+GENITIVE .
      also: (O V T)
      not: utorka > utorok / utorkom / utorky @preposition-takes-case(od,GENITIVE)
    how-long-since.4:
      say: V je=be+he@present-for-continuing | C nezamestnaný=unemployed , | L2 odkedy=since:odkedy@since-with(odkedy) | V2 zatvorili=close+they | O2 továreň=factory .
      also: (V C) , L2 (V2 O2) / L2 (V2 O2) , V C
      not: odkedy > od @word-for-this-sense(odkedy,od) / odkiaľ @word-for-this-sense(odkedy,odkiaľ) / počas @since-with(odkedy)
    how-long-since.5:
      say: O@topic-first tieto=this výsledky=result+PLURAL | V analyzujem=analyze+i@present-for-continuing | X@particle-before-focus(už) [ už=already>for-duration ] | T@focus-last tri=three hodiny=hour+PLURAL .
      also:
        - (O V X-T) / X (O V) T
        - O X V T / X V T O
    story.1:
      say: S pani_Nováková=ms-novak | V požiada=ask-request | O Miu=mia , | L2 aby=so-that | V2 navrhla=design-verb | O2 logo=logo pre=for pekáreň=bakery .
      clauses: 2=Ob
    story.2:
      say: V kreslím=draw:kresliť+i | T od=since pondelka=monday | L2 a=and | S2 každý=every nápad=idea | V2 je=be | C2 nanič=useless !
      clauses: 2=main
    story.3:
      say: S pani_Nováková=ms-novak | V odmietne=reject | O desať=ten kresieb=drawing+PLURAL , | L2 ale=but | V2 zahľadí=stare:zahľadieť_sa | V2b sa=REFLEXIVE | O2 na=on>at obyčajný=plain hnedý=brown kruh=circle .
      clauses: 2=main
    story.4:
      say: V chcem=want+i , | L2 aby=so-that | V2b ste=AUXILIARY+you:vy | O2@topic-before-comment túto=this nádhernú=magnificent sušienku=cookie | V2 poslali=send | R2 pekárovi=baker+DATIVE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V prikývne=nod | L2 a=and | M2 v_duchu=secretly:v_duchu | V2 poďakuje=thank | R2 šálke=cup kávy=coffee , | S3 ktorá=RELATIVE | O3@topic-before-comment tú=that stopu=mark | V3 zanechala=leave-behind:zanechať .
      clauses: 2=main 3=in-R2
  questions:
    - Kto potrebuje logo? | Pekár. | Lekár. | Kaderník.
    - Odkiaľ sa vzal hnedý kruh? | Od šálky kávy. | Od pokazeného pera. | Od čokoládovej sušienky.

then-and-now:
  title: Kedysi a dnes
  patterns:
    past-habits:
      name: Zvyky z minulosti
      shape:
        - S kedysi V+l O
        - kedysi som V+ával O
      notes: past-habit-with(kedysi) imperfective-for-ongoing past-habit-with(hrával)
      forms:
        - hral → hrával
        - chodil → chodieval
        - robil → robieval
    start-stop-become:
      name: Začať, prestať a stať sa
      shape:
        - S začal V+ť
        - S prestal V+ť
        - S sa stal C
      notes: start-stop-with(začať) imperfective-for-ongoing become-with(stať_sa) complement-case(INSTRUMENTAL)
      forms:
        - lekár → stať sa lekárom
        - lekárka → stať sa lekárkou
  sentences:
    past-habits.1:
      say: T kedysi=formerly | Vb som=AUXILIARY+i | V@verb-after-clitics hrávala=play-music:hrávať+HABITUAL@past-habit-with(hrávala) | O na=on flaute=flute | Tb@focus-last každý=every deň=day .
      also:
        - T Vb (V O Tb) / O Vb T (V Tb) / V Vb T (O Tb) / Tb Vb T V O
        - V Vb (O Tb) / Tb Vb V O / O Vb V Tb ~T
      not: som hrávala > hrávala som @clitic-second / som hrával @form-matches-speaker / hrávam @tense-matches-time
    past-habits.2:
      say: S pán_Silva=mr-silva | T [ kedysi=formerly@past-habit-with(kedysi) ] | V navrhoval=design-verb:navrhovať+IMPERFECTIVE@imperfective-for-ongoing | O motory=engine+PLURAL pre=for lode=ship+PLURAL .
      also:
        - T (S V) O / S V T O
        - O (S T) V / O T V S
      not: navrhoval > navrhuje / navrhne @tense-matches-time / navrhovala @verb-agrees-gender
    past-habits.3:
      say: T kedysi=formerly@past-habit-with(kedysi) | Vb sme=AUXILIARY+we | V@verb-after-clitics chodievali=go:chodievať+HABITUAL@past-habit-with(chodievali) | Vc plávať=swim | P k=toward>near vodopádu=waterfall .
      also:
        - T Vb (V P) Vc / P Vb T V Vc / V Vb T (Vc P) / Vc Vb T V P
        - V Vb (Vc P) / P Vb V Vc / Vc Vb V P ~T
      not: sme chodievali > chodievali sme @clitic-second / chodievame @tense-matches-time / sme chodieval @verb-agrees
    past-habits.4:
      say: V zbierali=collect+IMPERFECTIVE@imperfective-for-ongoing | Vb ste=AUXILIARY+you:vy | T kedysi=formerly@past-habit-with(kedysi) | O pohľadnice=postcard+PLURAL ?
      also:
        - V Vb O T / O Vb T V / T Vb V O
        - V Vb O ~T
        - T Vb O V
    past-habits.5:
      say: S [ moji=my ] rodičia=parent+PLURAL | T [ kedysi=formerly ] | V nezamykali=not+lock:zamykať+IMPERFECTIVE@imperfective-for-ongoing | O dvere=door .
      also:
        - (S T) (V O) / S V T O / O (S T) V / S O T V
        - T V S O
    start-stop-become.1:
      say: S Mia=mia | V začala=start@start-stop-with(začať) | Vb chodiť=go:chodiť+INFINITIVE | P do=to posilňovne=gym .
      also:
        - S V P Vb / P (S V) Vb
        - P V Vb S
      not: chodiť > chodí / chodila @verb-form-after(začala,INFINITIVE) / prísť @imperfective-for-ongoing
    start-stop-become.2:
      say: V prestala=stop-doing@start-stop-with(prestať) | S vaša=your:váš dcéra=daughter | T v=at:v noci=night | Vb kašľať=cough+INFINITIVE ?
      also:
        - (V S) (T Vb) / S T V Vb
        - T V S Vb / V T S Vb
      not: kašľať > kašle / kašľala @verb-form-after(prestala,INFINITIVE) / zakašľať @imperfective-for-ongoing
    start-stop-become.3:
      say: S Nina=nina | Vb sa=REFLEXIVE | V chce=want | T po=after promócii=graduation | Vc stať=become@become-with(stať_sa) | C výskumníčkou=researcher:výskumníčka+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also:
        - S Vb T V Vc C / S Vb V Vc (C T) / T Vb (S V) Vc C
        - C Vb S V Vc T / T Vb V Vc S C
      not: výskumníčkou > výskumníčka / výskumníčku / výskumníčke @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: V prestal=stop-doing@start-stop-with(prestať) | Vb som=AUXILIARY+i sa=REFLEXIVE | Vc holiť=shave , | L2 pretože=because | V2b som=AUXILIARY+i | V2@verb-after-clitics chcel=want [ mať=have ] | O2 bradu=beard .
      also:
        - L2 V2b V2 O2 , V Vb Vc / Vc Vb V , L2 V2b V2 O2
        - V Vb Vc , L2 V2b O2 V2
    start-stop-become.5:
      say: S podnebie=climate v=in tomto=this regióne=region | Vb sa=REFLEXIVE | V stáva=become:stávať_sa@become-with(stávať_sa) | C suchším=dry+COMPARATIVE+INSTRUMENTAL .
      also:
        - v tomto regióne sa podnebie stáva suchším.
        - v tomto regióne sa stáva podnebie suchším.
        - podnebie sa v tomto regióne stáva suchším.
        - podnebie sa stáva v tomto regióne suchším.
        - podnebie sa stáva suchším v tomto regióne.
    story.1:
      say: S pán_Silva=mr-silva | T kedysi=formerly | V tancoval=dance+IMPERFECTIVE | M s=with manželkou=wife | P pri=at>next-to fontáne=fountain .
    story.2:
      say: L2 keď=when-link>after | V2 zomrela=die+she , | V prestal=stop-doing+he | P tam=there | Vb chodiť=go:chodiť | L3 a=and | V3 zostal=remain>become | C3 osamelý=lonely .
      clauses: 3=main
    story.3:
      say: T raz=once>one v=on:v nedeľu=sunday | O ho=he | P tam=there | S Omar=omar | V vezme=take-somewhere:vziať | L2 a=and | V2 začne=start | V2b hrať=play-music | O2 jej=her obľúbenú=favorite pieseň=song .
      clauses: 2=main
    story.4:
      say: S Omarova=omar+POSSESSIVE malá=small dcéra=daughter | V chytí=grab | O pána_Silvu=mr-silva | M za=by:za ruky=hand+PLURAL | L2 a=and | M2 spolu=together | V2 tancujú=dance+they .
      clauses: 2=main
    story.5:
      say: S aj=also moja=my manželka=wife | E mi=i+DATIVE>my | V stúpala=step-verb:stúpať | P na=on nohy=foot+PLURAL !
  questions:
    - Kde kedysi tancoval pán Silva s manželkou? | Pri fontáne. | Na moste. | Vo svojej záhrade.
    - Kto tancuje s pánom Silvom teraz? | Omarova dcéra. | Omarova manželka. | Omarova mama.

the-news:
  title: Správy
  patterns:
    what-was-done:
      name: Čo sa s niečím urobilo
      shape:
        - S bol V+ný
        - O V+li
      notes: passive-with(byť) adjective-agrees people-in-general-with(zatkli)
      forms:
        - poškodiť → bol poškodený, bola poškodená
        - zatknúť → boli zatknutí
        - boli zatknutí → zatkli ich
    people-in-general:
      name: Čo sa všeobecne robí
      shape:
        - P sa V
        - ľudia V O
        - človek V O
      notes: people-in-general-with(sa) people-in-general-with(človek) clitic-second
      forms:
        - ľudia varia → varí sa
        - ľudia jedia → je sa
  sentences:
    what-was-done.1:
      say: S starý=old most=bridge | V bol=be+PAST>PASSIVE@passive-with(bol) | Vb poškodený=damage-verb+PARTICIPLE | M búrkou=by+storm+INSTRUMENTAL@agent-with(-ou) .
      also: S V M Vb / M V Vb S / M V S Vb
      not: poškodený > poškodená / poškodené @adjective-agrees / poškodiť @form-needed(PARTICIPLE)
    what-was-done.2:
      say: T včera=yesterday | V boli=be+PAST>PASSIVE@passive-with(boli) | P na=on>at hranici=border | Vb zatknutí=arrest+PARTICIPLE | S@new-subject-last dvaja=two muži=man+PLURAL .
      also:
        - S V (T P Vb) / T V (P Vb S) / P V T (Vb S) / P V Vb (T S) / T P V Vb S
        - T (P V S Vb / V S Vb P) / P T V (Vb S) / T S V (P Vb) / S T V (P Vb)
      not: zatknutí > zatknutá / zatknuté @adjective-agrees / zatknúť @form-needed(PARTICIPLE)
    what-was-done.3:
      say: S knižnica=library | V bude=be+FUTURE>PASSIVE+FUTURE@passive-with(bude) | Vb prestavaná=rebuild+PARTICIPLE | T@focus-last budúci=next rok=year .
      also:
        - S (V T) Vb / T V (S Vb) / T S V Vb
        - T V Vb S
      not: prestavaná > prestavaný / prestavané @adjective-agrees / prestavať @form-needed(PARTICIPLE)
    what-was-done.4:
      say: P v=in jaskyni=cave | V bol=be+PAST>PASSIVE@passive-with(bol) | Vb objavený=discover+PARTICIPLE | S@new-subject-last vzácny=rare pavúk=spider .
      also:
        - S V (Vb P) / V Vb S P
        - P V S Vb / V P Vb S
    what-was-done.5:
      say: Ob@topic-first na=on>about riziká=risk+PLURAL | O nás=we+ACCUSATIVE | V@focus-last neupozornili=not+warn+they@people-in-general-with(neupozornili) .
      also:
        - V O Ob / O (V Ob)
        - Ob O V
    people-in-general.1:
      say: P v=in Indii=india | Vb sa=REFLEXIVE>people@people-in-general-with(sa) | V@verb-after-clitics varí=cook | M s=with mnohými=many:mnohý rôznymi=different koreninami=spice+PLURAL .
      also:
        - P Vb M V / M Vb V P
        - M Vb P V / V Vb P M
      not: sa varí > varí sa @clitic-second / sa varím / sa variť @people-in-general-with(varí_sa)
    people-in-general.2:
      say: S ľudia=people@people-in-general-with(ľudia) | V plytvajú=waste | O obrovským=huge množstvom=amount+INSTRUMENTAL@verb-takes-case(plytvať,INSTRUMENTAL) jedla=of+food .
      also:
        - S O V / O (S V)
        - plytvá sa obrovským množstvom jedla.
        - obrovským množstvom jedla sa plytvá.
      not: plytvajú > plytvá / plytvať @verb-agrees / sa plytvajú @word-not-needed(sa)
    people-in-general.3:
      say: S človek=one-general@people-in-general-with(človek) | Vb by=CONDITIONAL | V nemal=not+should | Vc veriť=believe | O každému=every titulku=headline+DATIVE .
      also:
        - O Vb S (V Vc) / S Vb V O Vc
        - S Vb O (V Vc) / O Vb V S Vc / V Vb S Vc O
      not: by nemal > nemal by @clitic-second / by nemali / by nemala @verb-agrees
    people-in-general.4:
      say: M ako=how | Vb sa=REFLEXIVE>people@people-in-general-with(sa) | P tu=here | T zvyčajne=normally | V@verb-before-subject-after(ako) oslavuje=celebrate | S svadba=wedding ?
      also:
        - M Vb (P T) (V S) / M Vb T V S P / M Vb P S T V / M Vb P V (T S)
        - M Vb T S V P / M Vb P S V T / M Vb S P T V
    people-in-general.5:
      say: P v=in pobrežných=coastal dedinách=village+PLURAL | S ľudia=people@people-in-general-with(ľudia) | T spravidla=generally | V jedia=eat | O viac=more rýb=fish+PLURAL+GENITIVE .
      also: (P (S T V) / S (P T V) / T (S P V)) O
    story.1:
      say: O@topic-first Leove=leo+POSSESSIVE vážne=serious články=article+PLURAL o=about ekonomike=economy | S ľudia=people | V čítajú=read | T@focus-last zriedka=rarely .
    story.2:
      say: T jedného_dňa=one-day | V vylezie=climb+he | P na=on strom=tree , | L2 aby=so-that | V2 zachránil=rescue | O2 papagája=parrot , | L3 a=and | V3 nevie=not+can:vedieť | V3b zliezť=descend .
      clauses: 3=main
    story.3:
      say: S papagáj=parrot | V odletí=fly:odletieť | P domov=home , | L2 ale=but | O2@topic-first Lea=leo+ACCUSATIVE | V2@verb-before-new-subject zachránia=rescue | S2@new-subject-last hasiči=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T nasledujúce=next:nasledujúci ráno=morning | V je=be>PASSIVE | S jeho=his fotka=photo | Vb uverejnená=print:uverejniť+PARTICIPLE | P vo=in všetkých=all>every novinách=newspaper .
    story.5:
      say: T po=after desiatich=ten rokoch=year+PLURAL | V som=be+i | X konečne=finally | C celebrita=celebrity !
  questions:
    - O čom sú Leove články? | O ekonomike. | O divých zvieratách. | O slávnych ľuďoch.
    - Čo sa stane s papagájom? | Odletí domov. | Chytia ho hasiči. | Zostane na strome.

guessing:
  title: Dohady
  patterns:
    what-may-be:
      name: Čo môže byť pravda
      shape:
        - S môže byť C
        - možno V O
      notes: possibility-with(môcť) possibility-with(možno)
    must-or-seems:
      name: Čo musí byť alebo sa zdá byť pravda
      shape:
        - S musí byť C
        - S sa zdá C
        - zdá sa , že S V
      notes: deduction-with(musieť) seeming-with(zdať_sa)
  sentences:
    what-may-be.1:
      say: S kľúče=key+PLURAL | V môžu=may@possibility-with(môcť) | Vb byť=be | P v=in tvojom=your batohu=backpack .
      also:
        - P V Vb S
        - S V P Vb / P S V Vb
      not: môžu byť > môže byť @verb-agrees / môžu sú / môžu boli @verb-form-after(môžu,INFINITIVE)
    what-may-be.2:
      say: X možno=perhaps>may@possibility-with(možno) | V máte=have+you:vy | O miernu=mild infekciu=infection .
      also: V X O
      not: možno máte > možný máte @word-for-this-sense(možno,možný) / môžete máte @one-verb-changes / možno máš @form-matches-listener
    what-may-be.3:
      say: T dnes_večer=tonight | V môže=may@possibility-with(môcť) | Vb prísť=come>exist | S@new-subject-last snehová_búrka=snowstorm .
      also:
        - S V (Vb T)
        - V (T Vb) S / V Vb S T / S T V Vb
      not: môže prísť > môže príde / môže prišla @verb-form-after(môže,INFINITIVE) / môžu prísť @verb-agrees
    what-may-be.4:
      say: V nejedzte=not+eat+IMPERATIVE | O tie=that huby=mushroom+PLURAL , | L2 [ pretože=because ] | V2 môžu=may+they@possibility-with(môcť) | V2b byť=be | C2 jedovaté=poisonous .
      also:
        - O V , L2 V2 V2b C2
    what-may-be.5:
      say: X možno=perhaps>may@possibility-with(možno) | V nedorazíme=not+reach+we+FUTURE | P do=to prístavu=harbor | T pred=before západom_slnka=sunset .
      also:
        - X (V P T) / P X (V T) / T X (V P) / (P T) X V
        - P V X T
    must-or-seems.1:
      say: V musíte=must-deduction+you:vy@deduction-with(musieť) | Vb byť=be | O na=on>of [ svoju=your:svoj ] dcéru=daughter | C@focus-last veľmi=very hrdá=proud .
      also:
        - V Vb C O / O V Vb C
        - V O Vb C
      not: musíte byť > musíte ste @verb-form-after(musíte,INFINITIVE) / musíš byť @form-matches-listener / musíte @word-needed(byť)
    must-or-seems.2:
      say: V zdá=seem@seeming-with(zdá_sa) | Vb sa=REFLEXIVE , | L2 že=that-clause | S2 pani_Nováková=ms-novak | V2 je=be | C2 spokojná=satisfied | O2@detail-after-description s=with mojím=my pokrokom=progress .
      clauses: 2=S
      also:
        - V Vb , L2 ((S2 V2) (C2 O2) / O2 V2 S2 C2)
        - S2 Vb V (C2 O2) ~L2 ~V2
        - S2 V2 , V Vb , (C2 O2) ~L2
      not: zdá sa > sa zdá @clitic-second / zdá / zdá si @reflexive-verb(sa)
    must-or-seems.3:
      say: P v=in týchto=this výpočtoch=calculation+PLURAL | V musí=must-deduction@deduction-with(musieť) | Vb byť=exist | S@new-subject-last chyba=mistake .
      also:
        - S V Vb P / V Vb S P
        - V P Vb S / V Vb P S / P S V Vb
      not: musí byť > musia byť @verb-agrees / musí je @verb-form-after(musí,INFINITIVE) / musí @word-needed(byť)
    must-or-seems.4:
      say: S ceny=price+PLURAL v=in>at tomto=this hoteli=hotel | Vb sa=REFLEXIVE | V zdajú=seem@seeming-with(zdať_sa) | C primerané=reasonable .
      also:
        - v tomto hoteli sa ceny zdajú primerané.
        - v tomto hoteli sa zdajú ceny primerané.
        - ceny sa v tomto hoteli zdajú primerané.
        - ceny sa zdajú v tomto hoteli primerané.
        - ceny sa zdajú primerané v tomto hoteli.
    must-or-seems.5:
      say: S tento=this náramok=bracelet | V je=be | C veľmi=very lacný=cheap , | L2 takže=so:takže | V2 musí=must-deduction+it@deduction-with(musieť) | V2b byť=be | C2 falošný=fake .
      clauses: 2=main
      also: S V C , V2 V2b C2 ~L2
    story.1:
      say: S Sára=sara | V príde=come | P domov=home | L2 a=and | P2 na=on stole=table | V2 nájde=find | O2 zvláštny=strange čierny=black predmet=object .
      clauses: 2=main
    story.2:
      say: V myslí=think+she | Vb si=REFLEXIVE , | L2 že=that-clause | S2@clitic-second to=it | V2 môže=may | V2b byť=be | C2 kameň=rock na=for:na Omarovu=omar+POSSESSIVE hodinu=lesson o=about sopkách=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S toto=this | V musí=must-deduction | Vb mať=have>be | O milión=million rokov=year+PLURAL>year+old !
    story.4:
      say: S Omar=omar | V vyzerá=look-seem>seem | C rozpačito=embarrassed+ADVERBIAL | L2 a=and | M2 potichu=quietly | P2@pronoun-early naň=on+it | V2 položí=put | O2 sviečku=candle .
      clauses: 2=main
    story.5:
      say: S Sára=sara | O ho=he | V pobozká=kiss | L2 a=and | M2 statočne=bravely | V2 zje=eat:zjesť | O2 kúsok=piece svojej=her:svoj narodeninovej=birthday:narodeninový torty=cake .
      clauses: 2=main
  questions:
    - Za čo Sára považuje ten predmet? | Za kameň. | Za klobúk. | Za hračku.
    - Čo je ten predmet v skutočnosti? | Torta. | Lampa. | Bochník chleba.

obstacles:
  title: Prekážky
  patterns:
    too-or-enough:
      name: Keď je niečoho príliš alebo dosť
      shape:
        - S je príliš C pre …
        - S je dosť C na to , aby V+l
      notes: too-much-with(príliš) enough-with(dosť) verb-form-after(aby,PAST)
    against-expectation:
      name: Keď niečo napriek všetkému platí
      shape:
        - hoci S V , S V
        - S V , aj keď S V
      notes: although-with(hoci) although-with(aj_keď) clitic-second
  sentences:
    too-or-enough.1:
      say: S táto=this ulica=street | V je=be | M pre=for autobus=bus | C@focus-last príliš=too@too-much-with(príliš) úzka=narrow .
      also:
        - S V C M / M V S C
        - M S V C
      not: príliš úzka > príliš úzky / príliš úzko @adjective-agrees / príliš veľa úzka @word-not-needed(veľa)
    too-or-enough.2:
      say: S nôž=knife | V nie=not je=be | C dosť=enough@enough-with(dosť) ostrý=sharp [ na=for:na to=it ] , | L2 aby=so-that | V2 rozrezal=cut:rozrezať | O2 ananás=pineapple .
      also:
        - S V C , L2 O2 V2
        - na to, aby rozrezal ananás, nie je nôž dosť ostrý.
        - na to, aby rozrezal ananás, nôž nie je dosť ostrý.
      not: rozrezal > rozrezať / rozreže @verb-form-after(aby,PAST) / rozrezalo @verb-agrees-gender
    too-or-enough.3:
      say: V nemám=not+have+i | O dosť=enough@enough-with(dosť) trpezlivosti=patience+GENITIVE | M na=for:na hranie=play+VERBAL_NOUN šachu=chess .
      also: M V O / V M O
      not: trpezlivosti > trpezlivosť / trpezlivosťou / trpezlivá @number-takes-form(dosť,GENITIVE)
    too-or-enough.4:
      say: P v=in oceáne=ocean | V je=exist | S@new-subject-last príliš=too@too-much-with(príliš_veľa) veľa=much plastu=plastic+GENITIVE .
      also:
        - S V P
        - plastu je v oceáne príliš veľa.
        - v oceáne je plastu príliš veľa.
        - V (P S)
      not: plastu > plast / plastom / plasty @number-takes-form(veľa,GENITIVE)
    too-or-enough.5:
      say: V je=be | S váš=your:váš syn=son | C dosť=enough@enough-with(dosť) veľký=big>old [ na=for:na to=it ] , | L2 aby=so-that | V2 cestoval=travel | M2 sám=alone ?
      also: (V S) C , L2 (V2 M2)
    against-expectation.1:
      say: L2 hoci=although@although-with(hoci) | V2 bol=be+PAST | S2 chodník=path | C2 strmý=steep , | V dorazili=reach | Vb sme=AUXILIARY+we | P na=to:na vrchol=top .
      also:
        - chodník bol strmý, ale dorazili sme na vrchol.
        - chodník bol strmý, ale na vrchol sme dorazili.
        - L2 (V2 S2) C2 , (V Vb P / P Vb V) / (V Vb P / P Vb V) , L2 (V2 S2) C2
      not: hoci > napriek @word-for-this-sense(hoci,napriek) / hoci ale @word-not-needed(ale) / aby @although-with(hoci)
    against-expectation.2:
      say: L2 hoci=although@although-with(hoci) | V2 je=be+she | C2 talentovaná=talented , | V nemá=not+have+she | O veľa=much sebavedomia=confidence+GENITIVE .
      also:
        - L2 V2 C2 , O V / (V O) , L2 V2 C2
        - hoci je talentovaná, sebavedomia nemá veľa.
        - hoci je talentovaná, sebavedomia veľa nemá.
      not: hoci je > napriek je @word-for-this-sense(hoci,napriek) / hoci byť / hoci sú @verb-agrees
    against-expectation.3:
      say: V milujem=love+i | O svoje=my:svoj povolanie=profession , | L2 hoci=although@although-with(hoci) | V2 je=be+it | T2 často=often | C2 stresujúce=stressful .
      also:
        - (V O) , L2 (V2 T2) C2 / L2 (V2 T2) C2 , (V O)
        - O , L2 (V2 T2) C2 , V
    against-expectation.4:
      say: L2 hoci=although@although-with(hoci) | V2b sa=REFLEXIVE | T2@time-before-verb často=often | V2 hádajú=argue+they , | V rešpektujú=respect-verb+they | Vb sa=REFLEXIVE>each-other | M navzájom=each-other .
      also:
        - L2 V2b (T2 V2) , (V Vb M / M Vb V) / (V Vb M / M Vb V) , L2 V2b (T2 V2)
        - L2 V2b (T2 V2) , V Vb / V Vb , L2 V2b (T2 V2) ~M
      not: hoci sa často hádajú > hoci často hádajú sa @clitic-second / napriek sa často hádajú @word-for-this-sense(hoci,napriek) / hoci sa často hádať @verb-agrees
    against-expectation.5:
      say: V spoznal=recognize+he | O ma=i+ACCUSATIVE , | L2 aj=also>even+although@although-with(aj_keď) keď=when-link>although | V2b som=AUXILIARY+i | V2@verb-after-clitics mal=have>wear | O2 prilbu=helmet .
      also:
        - L2 V2b V2 O2 , V O
        - V O , L2 V2b O2 V2
    story.1:
      say: S Tomova=tom+POSSESSIVE reštaurácia=restaurant | V je=be | M na=for:na Nininu=nina+POSSESSIVE narodeninovú=birthday:narodeninový oslavu=party | C@focus-last príliš=too malá=small .
    story.2:
      say: L2 hoci=although | V2 má=have+he | O2 dosť=enough jedla=food | R2 pre=for všetkých=everyone , | V má=have+he | O len=only dvanásť=twelve stoličiek=chair+PLURAL .
    story.3:
      say: L2 hoci=although | S2 pán_Silva=mr-silva | V2 neznáša=hate | O2 hlasnú=loud hudbu=music , | M veľkoryso=generously:veľkoryso | V ponúkne=offer+he | O svoju=his:svoj záhradu=garden .
    story.4:
      say: T o=at:o polnoci=midnight | V sú=be | S študenti=student+PLURAL | C príliš=too unavení=tired na=for:na to=it , | L2 aby=so-that | V2 tancovali=dance , | L3 a=and | S3 hudba=music | V3 stíchne=stop:stíchnuť .
      clauses: 3=main
    story.5:
      say: O@fragment-alone ešte=more:ešte aspoň=at-least>only jednu=one pesničku=song:pesnička , | X prosím=please , | L2 a=and | M2@fragment-alone trochu=a-little hlasnejšie=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Čoho nemá Tom dosť? | Stoličiek. | Jedla. | Tanierov.
    - Kto chce o polnoci ďalšiu hudbu? | Pán Silva. | Nina. | Študenti.
