understatement:
  title: Atturīga izteiksme
  patterns:
    double-negative:
      name: Apgalvojums, noliedzot pretējo
      shape:
        - S nav ne+C
        - S nav bez C
      notes: double-negative
      forms: iespējams → nav neiespējams
    dry-irony:
      name: Sausa ironija
      shape:
        - S diez vai V C
        - S nav gluži C
        - S nebūt nav C
      notes: understatement-with(diez_vai) understatement-with(nav_gluži)
  sentences:
    double-negative.1:
      say: V nav=not+be@double-negative | C [ nekas=nothing ] neparasts=unusual , | L2 ka=that-clause | T2 šajā=this gadalaikā=time:gadalaiks+year+in | S2 cenas=price+PLURAL | V2 svārstās=fluctuate .
      clauses: 2=S
      also: V C , L2 (S2 (T2 V2) / T2 V2 S2) / T2 V C , L2 (S2 V2)
      not: nav > neesmu / neesam / nebūt @verb-agrees
    double-negative.2:
      say: S jūsu=your:jūsu+POLITE priekšlikums=proposal | V nav=not+be@double-negative | C [ gluži=wholly ] bez=without vērtības=merit , | L2 taču=but:taču | E2 tam=it+DATIVE | V2 vajag=need | O2@thing-after-experiencer reālistiskāku=realistic+COMPARATIVE budžetu=budget .
      clauses: 2=main
      also: C S V , L2 E2 V2 O2
      not: vērtības > vērtība / vērtību / vērtībai @preposition-takes-case(bez,GENITIVE)
    double-negative.3:
      say: S izlīgums=reconciliation starp=between abām=both>two ģimenēm=family+PLURAL | V nav=not+be@double-negative | C neiespējams=impossible | T@focus-last pat=even tagad=now .
      also:
        - (S T) V C / T V C S
        - S V T C
        - pat tagad starp abām ģimenēm izlīgums nav neiespējams.
      not: neiespējams > neiespējama / neiespējamu / neiespējamas @adjective-agrees
    double-negative.4:
      say: S [ es=i ] | V nevaru=not+can | Vb teikt=say , | L2 ka=that-clause | V2 neizjustu=not+feel:izjust+CONDITIONAL@double-negative | O2 [ nekādu=none ] nostalģiju=nostalgia pēc=after>for [ saviem=own:savs>my ] studiju=study:studijas>student gadiem=year+PLURAL .
      clauses: 2=O
      also: V Vb , L2 S V2 O2
    double-negative.5:
      say: V nav=not+be@double-negative | C tā=thus , | L2 ka=that-clause | S2 mēs=we | V2 neapzinātos=not+realize:apzināties+CONDITIONAL>unaware | O2 tik=so-degree>such grūta=arduous ceļojuma=journey+GENITIVE riskus=risk+PLURAL .
      clauses: 2=S
      also: (V C) , L2 (S2 (V2 O2) / O2 S2 V2)
    dry-irony.1:
      say: S trīs=three pazaudēti=lose+PARTICIPLE lietussargi=umbrella+PLURAL | T vienā=one nedēļā=week+in | X diez_vai=hardly-ironic@understatement-with(diez_vai) | V ir=be | C nekļūdīgas=infallible atmiņas=memory+GENITIVE pierādījums=proof .
      also:
        - X S T V C
        - trīs vienā nedēļā pazaudēti lietussargi diez vai ir nekļūdīgas atmiņas pierādījums.
        - vienā nedēļā pazaudēti trīs lietussargi diez vai ir nekļūdīgas atmiņas pierādījums.
        - diez vai trīs vienā nedēļā pazaudēti lietussargi ir nekļūdīgas atmiņas pierādījums.
        - T S X V C
      not: diez_vai > vai_diez / diez_ja / diezgan_vai @fixed-expression(diez_vai)
    dry-irony.2:
      say: S mūsu=our viesnīca=hotel starp=between lidostu=airport un=and šoseju=highway | X nebūt=anything-but:nebūt@understatement-with(nebūt_nebija) | V nebija=not+be+PAST | C mierīga=tranquil .
      also:
        - S V X C / S C X V
        - mūsu viesnīca starp šoseju un lidostu nebūt nebija mierīga.
      not: nebija > bija @negative-concord(nebūt) / nebijām / nebiju @verb-agrees
    dry-irony.3:
      say: X spriežot_pēc=judging-by tavas=your ziņas=message , | S lakonisms=brevity | V nav=not+be | Xb@particle-before-focus(gluži) gluži=exactly:gluži@understatement-with(nav_gluži) | C tava=your stiprākā_puse=strong-point+SUPERLATIVE .
      also: X , S Xb V C / S , X , (V Xb) C / S (V Xb) C , X
    dry-irony.4:
      say: S divi=two burkāni=carrot+PLURAL un=and auksts=cold kartupelis=potato | X diez_vai=hardly-ironic@understatement-with(diez_vai) | V ir=be | C greznas=opulent vakariņas=dinner .
      also:
        - X S V C
        - auksts kartupelis un divi burkāni diez vai ir greznas vakariņas.
      not: greznas > grezna / grezni / grezns @adjective-agrees
    dry-irony.5:
      say: S viņas=her skaidrojums=explanation , | M@aside-after-phrase pilns=full ar=with tehnisku=technical žargonu=jargon , | E iesācējam=beginner+DATIVE | X nebūt=anything-but:nebūt@understatement-with(nebūt_nebija) | V nebija=not+be+PAST | C noderīgs=helpful .
      also:
        - S , M , (X V (C E) / E V X C) / E S , M , X V C / M , S E X V C
        - viņas skaidrojums, ar tehnisku žargonu pilns, iesācējam nebūt nebija noderīgs.
    story.1:
      say: T pēc=after vairāku=several stundu=hour+PLURAL+GENITIVE rūpīga=painstaking darba=work-noun | S Omars=omar | V pasniedza=serve+PAST | R Sārai=sara+DATIVE | O pilnīgi=completely melnu=black dzimšanas_dienas=birthday kūku=cake .
    story.2:
      say: C@emphasis-first šedevrs=masterpiece | S tas=it | X diez_vai=hardly-ironic | V ir=be , | L2 bet=but | S2 vidus=middle | V2 nav=not+be | C2 gluži=entirely:gluži bez=without garšas=flavor .
      clauses: 2=main
    story.3:
      say: M sašutis=indignant | S Omars=omar | V mēģināja=try+PAST | Vb nogriezt=cut:nogriezt | O šķēli=slice , | L2 un=and | S2 nazis=knife | V2 salūza=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T tad=then | V@verb-before-new-subject ieradās=arrive+PAST | S Toms=tom | M ar=with nevainojamu=impeccable kūku=cake , | O2 ko=RELATIVE+ACCUSATIVE | S2 Sāra=sara | V2 bija=AUXILIARY+PAST pasūtījusi=order+PARTICIPLE | T2 nedēļu=week iepriekš=beforehand .
      clauses: 2=in-M
    story.5:
      say: T pēc=after desmit=ten laulības=marriage+GENITIVE gadiem=year+PLURAL , | X mans=my mīļais=dear , | S šī=this nelaime=calamity | V nebija=not+be+PAST | C gluži=wholly negaidīta=unexpected .
  questions:
    - Kas notika, kad Omars mēģināja nogriezt šķēli? | Salūza nazis. | Nokrita šķīvis. | Viņš savainoja pirkstu.
    - Kāpēc Toms atnesa kūku? | Sāra to bija pasūtījusi. | Omars bija saucis palīgā. | Tā bija palikusi pāri restorānā.

speeches:
  title: Runas
  patterns:
    rhetorical-question:
      name: Jautājums, kas neprasa atbildi
      shape:
        - kurš gan ne+V ?
        - vai tiešām S V ?
      notes: rhetorical-question particle-second(gan)
    balanced-opposites:
      name: Pretstatu līdzsvars
      shape:
        - S V C , bet S V C
        - nevis … , bet …
      notes: parallel-halves contrast-with(bet)
  sentences:
    rhetorical-question.1:
      say: S kurš=who:kurš no=of>among mums=we | X@particle-second(gan) [ gan=EMPHASIS@rhetorical-question ] | T nekad=never | V nav=not+AUXILIARY | Vb padevies=succumb+PARTICIPLE | O kārdinājumam=temptation+DATIVE | V2@infinitive-first atlikt=postpone | O2 grūtu=difficult uzdevumu=task ?
      clauses: 2=in-O
      also:
        - S X (T V) Vb O (V2 O2)
        - kurš gan no mums nekad nav padevies kārdinājumam atlikt grūtu uzdevumu?
      not: nav > ir @negative-concord(nekad) / neesam / neesmu @verb-agrees
    rhetorical-question.2:
      say: O ko=what@rhetorical-question | Ob par=about mums=we | V domās=think+FUTURE | S@focus-last pēcteči=posterity , | L2 ja=if | S2 [ mēs=we ] | V2 izšķērdēsim=squander+FUTURE | O2 visu=everything , | O3 ko=RELATIVE+ACCUSATIVE | V3 esam=AUXILIARY+we mantojuši=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - O (Ob V S) , L2 S2 V2 O2 , O3 V3 / L2 S2 V2 O2 , O3 V3 , O (Ob V S)
        - O (Ob V S) , L2 V2 O2 , O3 S2 V3
    rhetorical-question.3:
      say: S kāds=what:kāds [ gan=EMPHASIS@rhetorical-question ] labums=use-benefit | V [ ir=be ] | M no=from liela=great-degree talanta=talent | Mb bez=without neatlaidības=tenacity | V2@infinitive-first pabeigt=finish | O2 darbu=work-noun ?
      clauses: 2=in-Mb
      also:
        - S V M Mb O2 V2
        - kāds gan ir labums no liela talanta bez neatlaidības pabeigt darbu?
        - kāds labums gan ir no liela talanta bez neatlaidības pabeigt darbu?
      not: kāds > kāda / kādu / ko @word-agrees-with(kāds,labums)
    rhetorical-question.4:
      say: M kā=how | X@particle-second(gan) [ gan=EMPHASIS@rhetorical-question ] | S es=i | V varētu=can+CONDITIONAL | Vb attaisnot=condone | O tik=so-degree>such cietsirdīgu=callous rīcību=behavior:rīcība | L2 un=and | T2 joprojām=still>nevertheless | V2 saukt=call-name | O2 sevi=self | C2 par=as:par ārsti=doctor:ārste ?
      clauses: 2=main
      also:
        - M (X S) V Vb O L2 (T2 (V2 O2) / O2 T2 V2) C2
        - M X S (V O) Vb L2 T2 (V2 O2) C2
    rhetorical-question.5:
      say: X [ vai=QUESTION ] | S [ jūs=you-plural ] | Xb tiešām=really@rhetorical-question | V ticat=believe , | L2 ka=that-clause | S2 tīrs=clean ūdens=water | V2 ir=be | C2 tikai=only prece=commodity kā=like-similar jebkura=any cita=other ?
      clauses: 2=O
      also: X Xb S V , L2 S2 V2 C2
      not: tiešām > tiešs / tiešais / tiešas @word-never-changes(tiešām)
    balanced-opposites.1:
      say: O@topic-first uzticību=trust-noun | V veido=build@parallel-halves | T@duration-after-verb daudzu=many:daudzi gadu=year+PLURAL+GENITIVE laikā=during , | L2 bet=but | V2 zaudē=lose:zaudēt | T2@duration-after-verb dažās=a-few sekundēs=second-time+PLURAL+in .
      clauses: 2=main
      also: (O V T / O T V / T (O V) / V O T) , L2 (V2 T2)
      not: zaudē > zaudēt / zaudēšana / zaudēts @parallel-halves
    balanced-opposites.2:
      say: S slava=fame | V ir=be | C skaļa=loud un=and gaistoša=ephemeral , | L2 bet=but>whereas@parallel-halves | S2 īsta=genuine draudzība=friendship | V2 [ ir=be ] | C2 klusa=quiet un=and paliekoša=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - slava ir gaistoša un skaļa, bet īsta draudzība ir paliekoša un klusa.
        - slava ir gaistoša un skaļa, bet īsta draudzība ir klusa un paliekoša.
        - slava ir skaļa un gaistoša, bet īsta draudzība ir paliekoša un klusa.
      not: klusa > kluss / klusi / klusu @adjective-agrees
    balanced-opposites.3:
      say: S [ mēs=we ] | V esam=AUXILIARY nākuši=come+PARTICIPLE | L2 nevis=not:nevis@parallel-halves | V2@infinitive-first apraudāt=lament | O2 pagātni=past-noun , | L3 bet=but-rather:bet [ gan=EMPHASIS ] | V3@infinitive-first gatavoties=prepare:gatavoties | O3 nākotnei=future+DATIVE .
      clauses: 3=beside-2
      also: S V V3 O3 , L2 V2 O2 ~L3
      not: bet > un / vai / nekā @fixed-pair(nevis,bet)
    balanced-opposites.4:
      say: M vientulībā=solitude+in@parallel-halves | S [ es=i ] | V iemācījos=learn:iemācīties+PAST | Vb saprast=understand | O sevi=self , | L2 bet=but>and | M2 sabiedrībā=companionship+in | V2 [ iemācījos=learn:iemācīties+i+PAST ] | V2b saprast=understand | O2 citus=other+PLURAL .
      clauses: 2=main
      also:
        - S M V Vb O , L2 M2 V2 V2b O2 / M2 S V Vb O2 , L2 M V2 V2b O / O S V Vb M , L2 O2 V2 V2b M2 / S V Vb O M , L2 V2 V2b O2 M2
        - (M S) V Vb O , L2 M2 – O2 ~V2b
        - M S V O Vb , L2 M2 V2 (O2 V2b)
    balanced-opposites.5:
      say: M ar=with katru=every jaunu=new draugu=friend | S mūsu=our bēdas=sorrow | V sarūk=diminish@parallel-halves | L2 un=and | S2 [ mūsu=our ] prieki=joy+PLURAL | V2 vairojas=multiply .
      clauses: 2=main
      also: S M V L2 S2 V2 / M V S L2 V2 S2 / M S2 V2 L2 S V / S V L2 S2 V2 M
    story.1:
      say: S pilsēta=town | V plānoja=plan-verb+PAST | Vb nojaukt=demolish | O veco=old , nolaisto=derelict tiltu=bridge , | L2 tāpēc=so | S2 Silvas_kungs=mr-silva | V2 piecēlās=stand-up+PAST , | L3 lai=so-that | V3 runātu=speak+CONDITIONAL .
      clauses: 2=main 3=under-2
    story.2:
      say: S kurš=which no=of jums=you-plural | T bērnībā=child:bērnība+in | V nemācījās=not+learn+PAST | Vb makšķerēt=fish-verb | P no=from tā=that tilta=bridge ?
    story.3:
      say: S tas=it | O mūs=we+ACCUSATIVE | V balstīja=support:balstīt+PAST | T@focus-last mūsu=our jaunībā=youth+in , | L2 un=and | E2 mums=we+DATIVE | O2 tas=it | V2 jābalsta=must+support:balstīt | T2@focus-last tā=its vecumdienās=old-age+in .
      clauses: 2=main
    story.4:
      say: T pēc=after vētrainiem=resounding aplausiem=applause | S kāds=someone | V jautāja=ask+PAST , | T2 cik=how:cik>how-long ilgu=long:ilgs>how-long laiku=time>how-long | V2 aizņems=take-time+FUTURE | S2 remonta=repair-noun+GENITIVE plānošana=plan-verb+VERBAL_NOUN .
      clauses: 2=O
    story.5:
      say: S Silvas_kungs=mr-silva | V izņēma=take:izņemt+PAST | P no=from somas=bag | O rūpīgos=meticulous rasējumus=technical-drawing+PLURAL , | O2 ko=RELATIVE+ACCUSATIVE | V2 bija=AUXILIARY+PAST pabeidzis=finish+PARTICIPLE | T2 pirms=ago>earlier divdesmit=twenty gadiem=year+PLURAL .
      clauses: 2=in-O
  questions:
    - Ko Silvas kungs atgādināja klausītājiem? | Kā viņi mācījās makšķerēt. | Kā viņi gāja uz skolu. | Lielos plūdus.
    - Kas bija viņa somā? | Rasējumi remontam. | Sievas fotogrāfijas. | Akmens no tilta.

contracts:
  title: Līgumi
  patterns:
    rights-and-duties:
      name: Tiesības un pienākumi
      shape:
        - E ir tiesības Vb O
        - E ir pienākums Vb O
      notes: formal-right-with(ir_tiesības) formal-duty-with(ir_pienākums) experiencer-case(DATIVE)
    remote-condition:
      name: Mazticama gadījuma paredzēšana
      shape:
        - gadījumā , ja S V , S V
        - ja S V+tu , S V
      notes: remote-condition-with(gadījumā_…_ja)
  sentences:
    rights-and-duties.1:
      say: E īrniekam=tenant+DATIVE | V ir=be | S tiesības=right-entitlement>entitled@formal-right-with(ir_tiesības) | V2@infinitive-first izmantot=use | O2 dārzu=garden | L3 un=and | S3 pienākums=duty>obliged@formal-duty-with(pienākums) | O3 to=it | V3@verb-after-object kopt=maintain .
      clauses: 2=in-S 3=main
      also: E V S (V2 O2) L3 S3 (O3 V3) / E V S3 V3 O2 L3 S (O3 V2)
      not: īrniekam > īrnieks / īrnieku / īrniekā @experiencer-case(DATIVE)
    rights-and-duties.2:
      say: E visiem=all darbiniekiem=employee+PLURAL+DATIVE | V ir=be>require | S pienākums=duty>require@formal-duty-with(ir_pienākums) | V2@infinitive-first ievērot=adhere | O2 stingros=stringent laboratorijas=laboratory+GENITIVE drošības=safety+GENITIVE noteikumus=rule+PLURAL .
      clauses: 2=in-S
      also:
        - visiem darbiniekiem ir pienākums ievērot laboratorijas stingros drošības noteikumus.
        - visiem laboratorijas darbiniekiem ir pienākums ievērot stingros drošības noteikumus.
      not: ievērot > ievēro / ievērotu / ievērojot @verb-form-after(pienākums,INFINITIVE)
    rights-and-duties.3:
      say: S līgums=contract | V paredz=stipulate@formal-duty-with(paredzēt) , | L2 ka=that-clause | O2@topic-first katrs=every rēķins=invoice | E2 [ mums=we+DATIVE ] | V2 [ ir=AUXILIARY ] jāsamaksā=must+pay:samaksāt | T2@focus-last trīsdesmit=thirty dienu=day+PLURAL+GENITIVE laikā=within .
      clauses: 2=O
      also:
        - S V , L2 (E2 (O2 V2 T2) / O2 E2 T2 V2 / T2 E2 V2 O2)
        - S V , L2 (O2 E2 T2) V2
    rights-and-duties.4:
      say: M@topic-first kā=as vienīgajai=sole mantiniecei=beneficiary:mantiniece+DATIVE | E jums=you:jūs+POLITE+DATIVE | V ir=be>have | S tiesības=right-entitlement@formal-right-with(ir_tiesības) | V2@infinitive-first pieņemt=accept | O2 mantojumu=inheritance | L3 vai=or | O3 no=from tā=it | V3 atteikties=refuse .
      clauses: 2=in-S 3=beside-2
      also: (M E) V S (V2 O2) L3 (O3 V3)
    rights-and-duties.5:
      say: E katram=every dalībniekam=participant+DATIVE | V ir=be>have | S tiesības=right-entitlement@formal-right-with(ir_tiesības_uz) uz=to anonimitāti=anonymity , | O2 kuru=RELATIVE+ACCUSATIVE | E2 pētniekiem=researcher+PLURAL+DATIVE | V2 ir=be>have | S2 pienākums=duty@formal-duty-with(ir_pienākums) | V2b aizsargāt=protect .
      clauses: 2=in-S
      also: E V S , O2 V2b E2 V2 S2
      not: uz > pie / pēc / pa @verb-takes-preposition(tiesības,uz)
    remote-condition.1:
      say: L2 [ gadījumā=case+in>if@remote-condition-with(gadījumā_…_ja) ] , ja=if | S2 kāda=any:kāds no=of pusēm=party-contract+PLURAL | V2 nepilda=not+fulfill>fail-to+fulfill | O2 [ savas=own:savs>its ] līgumiskās=contractual saistības=obligation , | S līgums=agreement | T nekavējoties=immediately | V izbeidzas=end-verb:izbeigties .
      also: L2 S2 (V2 O2) , S (T V) / S (T V) , L2 S2 (V2 O2)
      not: gadījumā > gadījums / gadījumu / gadījuma @form-needed(LOCATIVE)
    remote-condition.2:
      say: L2 [ gadījumā=case+in>if@remote-condition-with(gadījumā_…_ja) ] , ja=if | S2 [ jūs=you:jūs+POLITE ] | T2 laikus=on-time | V2 neatmaksāsiet=not+repay+FUTURE>fail-to+repay | O2 aizdevumu=loan , | V@verb-before-new-subject uzkrāsies=accrue+FUTURE | S@new-subject-last papildu=additional procenti=interest-money .
      also: L2 S2 (T2 V2 O2) , (V S) / (V S) , L2 S2 (T2 V2 O2)
    remote-condition.3:
      say: L2 ja=if | X2 [ tomēr=nevertheless>unlikely@remote-condition-with(ja_tomēr) ] | V2@verb-before-new-subject rastos=arise+CONDITIONAL>case | S2@new-subject-last strīds=dispute , | C@topic-first par=as:par starpnieci=intermediary:starpniece>mediate | V kļūs=become+FUTURE>mediate | S@new-subject-last neatkarīga=independent eksperte=expert:eksperte .
      also: L2 (X2 (V2 S2) / S2 X2 V2) , (C V S / S V C) / (C V S / S V C) , L2 (X2 (V2 S2) / S2 X2 V2)
      not: rastos > rasties / radusies / rašanās @form-needed(CONDITIONAL)
    remote-condition.4:
      say: L2 [ gadījumā=case+in>if@remote-condition-with(gadījumā_…_ja) ] , ja=if | V2@verb-before-new-subject radīsies=arise+FUTURE | S2 [ jebkādas=any:jebkāds ] šaubas=doubt-noun | M par=about gleznas=painting+GENITIVE autentiskumu=authenticity , | S [ mēs=we ] | V atmaksāsim=refund-verb+FUTURE | O pilnu=full>whole cenu=price .
      also:
        - L2 M V2 S2 , S V O / S V O , L2 (V2-S2 M)
        - L2 S2 (M V2) , S V O
    remote-condition.5:
      say: L2 ja=if | S2 pircēji=buyer+PLURAL | V2 atkāptos=withdraw+CONDITIONAL@remote-condition-with(ja_…_-tos) | O2 no=from darījuma=sale:darījums , | S viņi=they | M neatgriezeniski=irrevocably | V zaudētu=forfeit+CONDITIONAL | O [ savu=own:savs>their ] iemaksu=deposit .
      also:
        - L2 S2 (V2 O2) , S (M V O) / S2 (M V O) , L2 S (V2 O2)
        - S2 M V O , L2 V2 O2 ~S
        - L2 S (V2 O2) , S2 (M V O)
        - L2 V2 O2 , S2 M V O / S2 , L2 V2 O2 , M V O ~S
      not: zaudētu > zaudēja / zaudēt / zaudējuši @form-needed(CONDITIONAL)
    story.1:
      say: L2 pirms=before | S2 Silvas_kungs=mr-silva | V2 atstāja=leave-behind+PAST | O2 kaķi=cat | P2 pie=at>with Mijas=mia , | S viņš=he | V pasniedza=hand-verb+PAST | R viņai=she+DATIVE | O detalizētu=detailed līgumu=contract .
    story.2:
      say: E kaķim=cat+DATIVE | V ir=be | S tiesības=right-entitlement>entitled uz=to dīvānu=sofa , | L2 un=and | E2 jums=you:jūs+POLITE+DATIVE | V2 ir=be | S2 pienākums=duty>obliged | V2b pasniegt=serve | O2 brokastis=breakfast | T2 piecos=five+at .
      clauses: 2=main
    story.3:
      say: L2 gadījumā=case+in>if , ja=if | S2 jūs=you:jūs+POLITE | V2 nepamodīsieties=not+wake-up+FUTURE>fail-to+wake-up , | S kaķis=cat | M bez=without kavēšanās=delay | V paudīs=express+FUTURE | O savas=own:savs>its pretenzijas=grievance+PLURAL .
    story.4:
      say: S Mija=mia | M cītīgi=diligently | V paklausīja=obey+PAST | L2 un=and | T2 veselu=whole:vesels nedēļu=week | T2b ne_reizi=never:ne_reizi | V2 nenokavēja=not+miss+PAST>late+be .
      clauses: 2=main
    story.5:
      say: L2 kad=when-link | S2 Silvas_kungs=mr-silva | V2 atgriezās=return+PAST , | S viņas=her izbrīnītie=astonished klienti=client+PLURAL | V lūdzās=beg+PAST , | L3 lai=so-that | S3 viņš=he | V3 pagarina=prolong | O3 līgumu=contract .
      clauses: 3=O
  questions:
    - Kas Mijai bija jādara saskaņā ar līgumu? | Piecos jāpasniedz brokastis. | Jālaista dārzs. | Katru vakaru jāzvana.
    - Kāpēc klienti gribēja, lai līgums paliek spēkā? | Mija beidzot bija punktuāla. | Mija bija pazeminājusi cenas. | Viņiem patika spēlēties ar kaķi.

research:
  title: Pētniecība
  patterns:
    to-what-extent:
      name: Cik lielā mērā tas ir patiess
      shape:
        - S V , cik lielā mērā S V O
        - S V C tiktāl , ciktāl S V
      notes: extent-with(cik_lielā_mērā) fixed-pair(tiktāl,ciktāl)
    denying-an-inference:
      name: Pārsteidzīga secinājuma noraidīšana
      shape: tas , ka S V , vēl nenozīmē , ka S V
      notes: deny-inference-with(vēl_nenozīmē) that-clause-with(ka)
  sentences:
    to-what-extent.1:
      say: P pētījumā=study-noun+in | V [ ir=AUXILIARY ] aplūkots=examine+PASSIVE , | M2 cik=how:cik lielā=great-degree mērā=extent+in@extent-with(cik_lielā_mērā) | S2 miega=sleep-noun+GENITIVE trūkums=lack-noun | V2 ietekmē=affect | O2 kognitīvās=cognitive spējas=ability+PLURAL .
      clauses: 2=S
      also: P V , M2 O2 V2 S2
      not: mērā > mērs / mēru / mēram @fixed-expression(cik_lielā_mērā)
    to-what-extent.2:
      say: S [ mēs=we ] | T vēl=yet | V nezinām=not+know , | M2 cik=how:cik lielā=great-degree mērā=extent+in@extent-with(cik_lielā_mērā) | S2 troksnis=noise | V2 apgrūtina=hinder | O2 saziņu=communication starp=between vaļiem=whale+PLURAL .
      clauses: 2=O
      also: (S T) V , M2 (S2 V2 O2 / O2 V2 S2) / M2 S2 V2 O2 , S T V
    to-what-extent.3:
      say: S hipotēze=hypothesis | V ir=be | C noderīga=useful | M tikai=only tiktāl=extent:tiktāl@extent-with(tiktāl_…_ciktāl) , | L2 ciktāl=as:ciktāl>that-clause | O2 to=it | V2 var=can | V2b pārbaudīt=test-verb .
      also:
        - S C V M , L2 O2 V2 V2b / S V C M , L2 V2 O2 V2b
        - hipotēze ir tikai tiktāl noderīga, ciktāl to var pārbaudīt.
      not: ciktāl > nekā / kas / kurp @fixed-pair(tiktāl,ciktāl)
    to-what-extent.4:
      say: S [ es=i ] | V nebiju=not+AUXILIARY+PAST>underestimate pietiekami=enough>underestimate novērtējusi=value-verb+PARTICIPLE>underestimate , | M2 cik=how:cik lielā=great-degree mērā=extent+in>degree@extent-with(cik_lielā_mērā) | S2 mani=my [ pašas=own ] aizspriedumi=preconception+PLURAL | V2 var=can | V2b sagrozīt=skew | O2 rezultātus=result+PLURAL .
      clauses: 2=O
      also:
        - S V , M2 (O2 V2 V2b S2 / S2 V2 O2 V2b)
        - es pietiekami nebiju novērtējusi, cik lielā mērā mani pašas aizspriedumi var sagrozīt rezultātus.
    to-what-extent.5:
      say: M cik=how:cik lielā=great-degree mērā=extent+in@extent-with(cik_lielā_mērā) | S jūsu=your:jūsu+POLITE prognožu=forecast+PLURAL+GENITIVE precizitāte=accuracy | V [ ir=be ] atkarīga=depend | O no=from vietējiem=local meteoroloģiskajiem=meteorological datiem=data ?
      also:
        - M O V S
        - M S O V
      not: lielā > liels / lielu / lielam @adjective-agrees
    denying-an-inference.1:
      say: S korelācija=correlation starp=between divām=two lietām=thing+PLURAL | X [ vēl=yet ] | V nenozīmē=not+mean@deny-inference-with(vēl_nenozīmē) , | L2 ka=that-clause | S2 viena=one | V2 izraisa=cause | O2 otru=other:otrs .
      clauses: 2=O
      also: S X V , L2 S2 O2 V2
      not: ka > kas / ko / lai @that-clause-with(ka)
    denying-an-inference.2:
      say: S tas=that>because , | L2 ka=that-clause | O2@topic-first teoriju=theory | V2@verb-before-new-subject atbalsta=support | S2@new-subject-last ievērojams=eminent profesors=professor , | X [ vēl=yet ] | V nenozīmē=not+mean@deny-inference-with(vēl_nenozīmē) , | L3 ka=that-clause | S3 tā=it | V3 ir=be | C3 pareiza=correct .
      clauses: 2=in-S 3=O
      also: S , L2 S2 (V2 O2) , X V , L3 S3 V3 C3
      not: tas > to / tam / tajā @subject-case(NOMINATIVE)
    denying-an-inference.3:
      say: S izmaiņas=change-noun | V ir=be | C gandrīz=almost nemanāmas=imperceptible , | L2 taču=but:taču | O2 no=from tā=it | V2 neizriet=not+follow-logically@deny-inference-with(no_tā_neizriet) , | L3 ka=that-clause | S3 [ mēs=we ] | O3 tās=it | V3 varam=can | V3b ignorēt=ignore .
      clauses: 2=main 3=S2
      also: S V C , L2 O2 V2 , L3 (S3 V3 (O3 V3b) / O3 S3 V3 V3b)
    denying-an-inference.4:
      say: S tas=that , | L2 ka=that-clause | S2 šīs=this+PLURAL senlietas=artifact+PLURAL | V2 atrastas=find+PASSIVE | P2 šeit=here , | X [ vēl=yet ] | V nepierāda=not+prove@deny-inference-with(vēl_nepierāda) , | L3 ka=that-clause | S3 tās=they:tās | P3 šeit=here | V3 izgatavotas=make:izgatavot+PASSIVE .
      clauses: 2=in-S 3=O
      also: S , L2 (S2 (V2 P2) / P2 V2 S2) , X V , L3 S3 (P3 V3)
    denying-an-inference.5:
      say: M no=from tik=so-degree>such trūcīgiem=meager pierādījumiem=evidence | V nevar=not+can+one-general | Vb secināt=conclude@deny-inference-with(nevar_secināt) , | L2 ka=that-clause | S2 šī=this pārtikas_piedeva=food-additive | V2 ir=be | C2 nekaitīga=harmless .
      clauses: 2=O
      also: V (M Vb) , L2 S2 V2 C2
      not: secināt > secina / secināts / secinot @verb-form-after(nevar,INFINITIVE)
    story.1:
      say: S Nīna=nina | V mērīja=measure+PAST , | M2 cik=how:cik lielā=great-degree mērā=extent+in | S2 krāsa=color | V2 ietekmē=influence-verb | O2 bišu=bee+PLURAL+GENITIVE uzvedību=behavior .
      clauses: 2=O
    story.2:
      say: S viņas=her rezultāti=result+PLURAL | V šķita=seem+PAST | C nepārprotami=unequivocal , | L2 jo=because | S2 gandrīz=almost katra=every bite=bee | V2 lidoja=fly+PAST | P2 uz=to zilajiem=blue ziediem=flower+PLURAL pie=at>next-to Sāras=sara+GENITIVE žoga=fence .
    story.3:
      say: S tas=that>fact , | L2 ka=that-clause | S2 tās=they:tās | P2 tur=there | V2 pulcējas=gather , | X vēl=yet | V nepierāda=not+prove , | L3 ka=that-clause | S3 tās=they:tās | V3 dod_priekšroku=prefer | O3 zilajai=blue krāsai=color+DATIVE .
      clauses: 2=in-S 3=O
    story.4:
      say: V izrādījās=turn-out+PAST , | L2 ka=that-clause | S2 Sāras=sara+GENITIVE mazā=small meita=daughter | M2 slepus=surreptitiously | V2 bija=AUXILIARY+PAST cienājusi=serve:cienāt+PARTICIPLE | O2 bites=bee+PLURAL | M2b ar=with cukurūdeni=sugar+water:cukurūdens .
      clauses: 2=S
    story.5:
      say: S Nīna=nina | V pārskatīja=revise+PAST | O savu=own:savs>her metodoloģiju=methodology | L2 un=and | P2 publicētajā=publish+PARTICIPLE rakstā=article+in | V2 pateicās=thank+PAST | R2 savai=own:savs>her visjaunākajai=young+SUPERLATIVE kolēģei=colleague:kolēģe+DATIVE .
      clauses: 2=main
  questions:
    - Kāpēc bites pulcējās pie žoga? | Bērns tām deva cukurūdeni. | Tām labāk patika zili ziedi. | Tur nebija vēja.
    - Kam Nīna pateicās savā rakstā? | Sāras meitai. | Savam profesoram. | Silvas kungam.

diplomacy:
  title: Diplomātija
  patterns:
    softened-disagreement:
      name: Saudzīgi iebildumi
      shape:
        - varbūt S V , taču S V
        - vai S ne+V+tu ?
      notes: soften-with(varbūt) soften-with(-tu)
    tactful-refusal:
      name: Taktisks atteikums
      shape:
        - S labprāt V+tu , taču diemžēl S V
        - lai arī S V , E diemžēl jā+V
      notes: tactful-refusal-with(diemžēl) soften-with(labprāt)
  sentences:
    softened-disagreement.1:
      say: X ar_visu_cieņu=with-all-due-respect , | S [ es=i ] | V prātoju=wonder@soften-with(prātoju) , | L2 vai=whether | S2 šī=this taktika=tactic | V2 nevarētu=not+may+CONDITIONAL | V2b izrādīties=turn-out>be | C2 nedaudz=somewhat neproduktīva=counterproductive .
      clauses: 2=O
      also: S , X , V , L2 S2 V2 V2b C2 / S V , L2 S2 V2 V2b C2 , X
      not: vai > ja / kas / lai @indirect-question-with(vai)
    softened-disagreement.2:
      say: S [ es=i ] | V saprotu=understand | O tavu=your sarūgtinājumu=frustration , | L2 taču=but:taču | V2 neesmu=not+be+i@soften-with(neesmu_pārliecināts) | C2 pārliecināts=certain , | L3 ka=that-clause | S3 viņš=he | V3 rīkojās=act+PAST | M3 aiz=because-of:aiz ļaunprātības=malice .
      clauses: 2=main 3=O2
      also:
        - (S V O / (S O) V) , L2 V2 C2 , L3 S3 V3 M3 / V O , L2 S V2 C2 , L3 S3 V3 M3
        - S V O , L2 V2 C2 , L3 S3 M3 V3
    softened-disagreement.3:
      say: X@comment-first ļoti_iespējams=quite-possibly , | E tev=you+DATIVE | V [ ir=be ] | S taisnība=right-person , | L2 bet=but | X2 vai=QUESTION | S2 samiernieciskāks=conciliatory+COMPARATIVE tonis=tone | R2 mums=we+DATIVE | V2 nepalīdzētu=not+help+CONDITIONAL@soften-with(vai_…_nepalīdzētu) | M2 vairāk=more ?
      clauses: 2=main
      also: (X , E / E , X ,) V S , L2 X2 (S2 (R2 V2) M2 / S2 R2 M2 V2 / R2 (M2 V2) S2)
      not: nepalīdzētu > nepalīdzēt / nepalīdzēju / nepalīdzam @form-needed(CONDITIONAL)
    softened-disagreement.4:
      say: S [ mēs=we ] | O uz=to>at šo=this jautājumu=matter | V raugāmies=look:raudzīties>see | M@focus-last mazliet=slightly@soften-with(mazliet) citādi=differently , | L2 jo=because | S2 rentabilitāte=profitability | V2 nav=not+be | C2 mūsu=our vienīgais=sole apsvērums=concern:apsvērums .
      also:
        - (O S V M / S V O M / S M V O) , L2 S2 V2 C2
        - S O M V , L2 S2 V2 C2
    softened-disagreement.5:
      say: X varbūt=perhaps@soften-with(varbūt) | S [ es=i ] | V kļūdos=mistaken:kļūdīties , | L2 taču=but:taču | S2 šie=this+PLURAL skaitļi=figure-number+PLURAL , | X2 šķiet=seem , | V2 nepamato=not+substantiate | O2 jūsu=your:jūsu+POLITE apgalvojumu=claim-noun .
      clauses: 2=main
      also: (X S) V , L2 (S2 , X2 , (V2 O2) / X2 , S2 (V2 O2) / S2 O2 , X2 , V2)
      not: kļūdos > kļūdās / kļūdīties / kļūdies @verb-agrees
    tactful-refusal.1:
      say: L2 lai_arī=although:lai_arī | S2 [ es=i ] | M2 ļoti=very | V2 novērtēju=appreciate | O2 jūsu=your:jūsu+POLITE dāsno=generous piedāvājumu=proposition , | E [ man=i+DATIVE ] | X diemžēl=unfortunately>regret@tactful-refusal-with(diemžēl) | V [ ir=AUXILIARY ] jāatsakās=must+decline .
      also: L2 S2 M2 V2 O2 , X E V / (E X) V , L2 S2 M2 V2 O2 / L2 (S2 O2) M2 V2 , (E X) V
      not: man > mani / manis / mans @experiencer-case(DATIVE)
    tactful-refusal.2:
      say: X diemžēl=unfortunately>regret@tactful-refusal-with(diemžēl) | T šogad=this+year:šogad | E mums=we+DATIVE | V nav=not+be | S iespējas=possibility+GENITIVE>able | Vb subsidēt=subsidize | O jūsu=your:jūsu festivālu=festival .
      also:
        - (X T E) V S Vb O / (X E) V S (T Vb O)
        - X T V S Vb O ~E
      not: iespējas > iespējai / iespējā / iespējām @negation-case(GENITIVE)
    tactful-refusal.3:
      say: S [ es=i ] | V esmu=be | C aizkustināta=touched | M par=about>by jūsu=your:jūsu uzticību=trust-noun , | L2 taču=but:taču | M2@manner-before-verb labāk=well+COMPARATIVE>prefer@soften-with(labāk) | V2 neuzņemtos=not+take:uzņemties+CONDITIONAL>not+act | O2 starpniecību=intermediary:starpniecība .
      clauses: 2=main
      also: S V C M , L2 O2 M2 V2 / V C M , L2 S M2 V2 O2
    tactful-refusal.4:
      say: S es=i | M labprāt=gladly | V rediģētu=edit+CONDITIONAL | O antoloģiju=anthology , | L2 taču=but:taču | X2 diemžēl=unfortunately@tactful-refusal-with(diemžēl) | S2 [ mans=my ] grafiks=schedule | V2 ir=be | C2 pilns=full .
      clauses: 2=main
      also:
        - (S M V O / (S O) M V) , L2 (X2 S2) V2 C2
        - M V O , L2 (X2 S2) V2 C2 ~S
      not: rediģētu > rediģēt / rediģē / rediģēts @form-needed(CONDITIONAL)
    tactful-refusal.5:
      say: L2 lai_gan=although | S2 [ mēs=we ] | V2 neesam=not+be | C2 pret=against>averse turpmāku=future-adj sadarbību=collaboration , | O@topic-first šos=this+PLURAL nosacījumus=terms | X diemžēl=unfortunately@tactful-refusal-with(diemžēl) | V nevaram=not+can+we | Vb pieņemt=accept .
      also:
        - L2 S2 V2 C2 , ((O X) (V Vb) / X V Vb O) / ((O X) (V Vb) / X V Vb O) , L2 S2 V2 C2
        - L2 V2 C2 , ((S2 X) V Vb O / (O S2 X) V Vb) / ((S2 X) V Vb O / (O S2 X) V Vb) , L2 V2 C2
    story.1:
      say: S Omars=omar , | S2 kurš=RELATIVE | V2 uzskatīja=consider-regard+PAST | O2 sevi=self | C2 par=as:par ģitāras=guitar+GENITIVE virtuozu=virtuoso , | V piedāvājās=offer:piedāvāties+PAST | T@detail-between-verbs katru=every vakaru=evening | Vb spēlēt=play-music | P Toma=tom+GENITIVE restorānā=restaurant+in .
      clauses: 2=in-S
    story.2:
      say: L2 lai_arī=although:lai_arī | M2@manner-before-verb ļoti=very | V2 novērtēju=value-verb+i | O2 tavu=your piedāvājumu=offer-noun , | S es=i | V nevarētu=not+can+CONDITIONAL | Vb atņemt=deprive | R@receiver-after-verb ģimenei=family+DATIVE | O@object-after-verb tavu=your sabiedrību=companionship .
    story.3:
      say: S tas=that | V ir=be | C gādīgi=thoughtful | M no=from tavas=your>you puses=side>thoughtful , | L2 bet=but | X2 varbūt=perhaps | S2 tu=you | M2 mazliet=slightly | V2 pārvērtē=overestimate | O2 mūsu=our upuri=sacrifice .
      clauses: 2=main
    story.4:
      say: S Toms=tom | T beidzot=finally | V atzinās=confess+PAST , | L2 ka=that-clause | S2 Omara=omar+GENITIVE grūtsirdīgās=melancholy dziesmas=song+PLURAL | T2 reiz=once:reiz | V2 saraudinājušas=cry:saraudināt+CAUSATIVE | O2 divus=two klientus=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T tagad=now | S Omars=omar | V spēlē=play-music | Tb@focus-last tikai=only slēgšanas_laikā=closing-time+at , | L2 un=and | S2 viesi=guest+PLURAL | V2 izklīst=disperse | T2@focus-last dažu=a-few minūšu=minute+PLURAL+GENITIVE laikā=within .
      clauses: 2=main
  questions:
    - Kāpēc Toms sākumā atteica? | Omara dziesmas bija saraudinājušas klientus. | Omars gribēja pārāk daudz naudas. | Restorāns bija pārāk mazs.
    - Kad Omars spēlē tagad? | Slēgšanas laikā. | Pusdienlaikā. | Tikai dzimšanas dienās.

literature:
  title: Literatūra
  patterns:
    setting-a-scene:
      name: Ainas uzburšana
      shape:
        - P V S
        - S V P , un P V S
      notes: place-first new-subject-last imperfective-for-ongoing
    foreshadowing:
      name: Mājiens par gaidāmo
      shape:
        - S nenojauta , ka S V+s O
        - E bija lemts Vb
      notes: foreshadow-with(nenojauta) foreshadow-with(bija_lemts) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S ezers=lake | V vizēja=shimmer+PAST@imperfective-for-ongoing | P mēnesnīcā=moonlight+in , | L2 un=and | P2 ielejā=valley+in | V2@verb-before-new-subject atbalsojās=echo-verb+PAST | S2@new-subject-last tāls=distant zvans=bell .
      clauses: 2=main
      also:
        - (S (V P) / P (V S)) , L2 (P2 V2 S2 / S2 (V2 P2))
        - (S V P / P (V S)) , L2 P2 S2 V2
      not: vizēja > vizēs @tense-matches-time / vizēt / vizēju @verb-agrees
    setting-a-scene.2:
      say: P augļu_dārza=orchard+GENITIVE galā=end+in | V@verb-before-new-subject stāvēja=stand+PAST@imperfective-for-ongoing | S@new-subject-last askētiska=austere māja=house ar=with ļodzīgām=rickety koka=wooden kāpnēm=staircase .
      also: S V P
      not: galā > gals / galu / galam @location-case(LOCATIVE)
    setting-a-scene.3:
      say: P ārā=outside-adv | V@verb-before-new-subject plosījās=blow:plosīties+PAST@imperfective-for-ongoing | S@new-subject-last vētra=storm>gale , | L2 bet=but>while | P2 iekšā=inside-adv | S2 ceļinieki=traveler+PLURAL | V2 spiedās=huddle+PAST | P2b ap=around mirgojošu=flicker+PARTICIPLE sveci=candle .
      clauses: 2=main
      also: (P (V S) / S V P) , L2 ((P2 S2) V2 P2b / P2 P2b V2 S2)
    setting-a-scene.4:
      say: P augstu=high-adv>high virs=over aizmigušās=asleep>sleep pilsētas=town | Pb uz=on krāšņa=ornate dzelzs=iron+GENITIVE balkona=balcony | V@verb-before-new-subject tupēja=perch+PAST@imperfective-for-ongoing | S@new-subject-last vientuļa=solitary pūce=owl .
      also:
        - Pb P V S / P S V Pb / S V (P Pb) / S P V Pb
        - Pb V S P
    setting-a-scene.5:
      say: S paisums=tide | V atkāpās=ebb+PAST , | L2 un=and | S2 tukšā=empty osta=harbor | V2 smaržoja=smell+PAST@imperfective-for-ongoing | M2 pēc=after>of sāls=salt .
      clauses: 2=main
      also: (S V) , L2 S2 (V2 M2)
      not: pēc > par / uz / ap @verb-takes-preposition(smaržot,pēc)
    foreshadowing.1:
      say: S viņa=she | X [ pat=even ] | V nenojauta=not+suspect+PAST>not+know@foreshadow-with(nenojauta) , | L2 ka=that-clause | S2 šis=this sīkums=trifle | V2 mainīs=change+FUTURE | O2 viņas=her dzīves=life+GENITIVE gaitu=course-direction .
      clauses: 2=O
      also: S X V , L2 (S2 O2 V2 / O2 V2 S2)
      not: mainīs > mainīt / mainīšu @verb-agrees / mainīsies @transitive-pair(mainīties,mainīt)
    foreshadowing.2:
      say: T pēc=after>later gadiem=year+PLURAL | S viņš=he | V atcerēsies=remember+FUTURE@foreshadow-with(atcerēsies) | O viņas=her neizdibināmo=inscrutable smaidu=smile-noun | L2 un=and | T2 beidzot=finally | V2 sapratīs=understand+FUTURE | O2 tā=its nozīmi=meaning .
      clauses: 2=main
      also: S T V O L2 T2 V2 O2
      not: sapratīs > saprata @tense-matches-time / saprast / sapratīšu @verb-agrees
    foreshadowing.3:
      say: S neviens=nobody no=of mums=we | T toreiz=at-that-time | V nenojauta=not+suspect+PAST@foreshadow-with(nenojauta) , | L2 ka=that-clause | S2 maigais=gentle lietus=rain | V2 vēsta=herald | O2 gadsimta=century+GENITIVE plūdus=flood .
      clauses: 2=O
      also:
        - (T S V / S V T) , L2 S2 V2 O2
        - toreiz no mums neviens nenojauta, ka maigais lietus vēsta gadsimta plūdus.
        - no mums neviens toreiz nenojauta, ka maigais lietus vēsta gadsimta plūdus.
      not: nenojauta > nojauta @negative-concord(neviens) / nenojaust / nenojautu @verb-agrees
    foreshadowing.4:
      say: E@topic-first tai=it+DATIVE | V@verb-after-opener bija_lemts=must:būt_lemtam+PAST@foreshadow-with(bija_lemts) | Vb kļūt=become>be | C par=as:par viņu=their pēdējo=last kopīgo=together:kopīgs vasaru=summer | T pirms=before šķelšanās=rift starp=between [ viņu=their ] ģimenēm=family+PLURAL .
      also: T E V Vb C
    foreshadowing.5:
      say: S laiks=time | O mani=i+ACCUSATIVE | T galu_galā=eventually | V attaisnos=vindicate+FUTURE@foreshadow-with(attaisnos) , | L2 taču=but:taču | T2 tovakar=that+evening:tovakar | O2@object-before-verb manu=my brīdinājumu=warning | V2 uzņēma=receive:uzņemt+PAST | M2 ar=with izsmieklu=derision .
      clauses: 2=main
      also: ((S T) (O V) / S O (T V)) , L2 ((T2 O2) (V2 M2) / T2 V2 O2 M2)
    story.1:
      say: P virs=over upes=river | V@verb-before-new-subject gulēja=lie+PAST | S@new-subject-last migla=fog , | L2 un=and | S2 kāds=some:kāds vientulīgs=forlorn stāvs=figure-person | V2 sēdēja=sit+PAST , | V3@infinitive-first gaidīdams=wait+PARTICIPLE | O3 pēdējo=last autobusu=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: S tas=it | V bija=be+PAST | C Leo=leo , | S2 kurš=RELATIVE | V2 gremdējās_domās=brood+PAST | O2 par=about romānu=novel , | O3 ko=RELATIVE+ACCUSATIVE | T3 jau=already | V3@verb-before-new-subject bija=AUXILIARY+PAST noraidījuši=reject+PARTICIPLE | S3@new-subject-last deviņi=nine izdevēji=publisher+PLURAL .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S viņš=he | V atstāja=leave-behind+PAST | O manuskriptu=manuscript | P uz=on sola=bench , | V2@infinitive-first nezinādams=not+know+PARTICIPLE , | L3 ka=that-clause | T3 nedēļas=week+GENITIVE laikā=within | S3 tas=it | V3 atgriezīsies=return+FUTURE .
      clauses: 3=O2
    story.4:
      say: S autobusa=bus+GENITIVE šoferis=driver | O to=it | V atrada=find+PAST , | T2 vienā_naktī=overnight | V2 izlasīja=read:izlasīt+PAST | L3 un=and | V3 nodeva=hand-verb:nodot+PAST | R3 savai=own:savs>his meitai=daughter+DATIVE redaktorei=editor+DATIVE .
      clauses: 2=main 3=main
    story.5:
      say: S tas=it | V atgriezās=return+PAST | M kopā=together ar=with līgumu=contract un=and zīmīti=note no=from šofera=driver , | S2 kurš=RELATIVE | V2 pieprasīja=demand+PAST | O2 turpinājumu=sequel .
      clauses: 2=in-M
  questions:
    - Kur Leo atstāja savu manuskriptu? | Uz sola. | Autobusā. | Bibliotēkā.
    - Kas bija redaktore? | Šofera meita. | Šofera sieva. | Mijas draudzene.

layers:
  title: Slāņi
  patterns:
    nested-clauses:
      name: Doma domā
      shape: S V , ka S , kurš V O , V O
      notes: nested-clauses relative-after-noun
    the-aside:
      name: Iestarpināta piebilde
      shape:
        - S , jāatzīst , V
        - S , kā S V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S [ es=i ] | V nojaušu=suspect , | L2 ka=that-clause | S2 vīrietis=man , | S3 kurš=RELATIVE@nested-clauses | R3 mums=we+DATIVE | V3 pārdeva=sell+PAST | O3 šo=this antīko=antique pulksteni=clock , | V2 [ ir=AUXILIARY ] izdomājis=fabricate+PARTICIPLE | O2 visu=whole [ tā=its ] izcelsmes=origin+GENITIVE stāstu=story .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (R3 V3 O3) , (V2 O2) / S V , L2 O2 V2 S2 , S3 (R3 V3) O3
      not: kurš > kuru / kuram / kura @relative-word-form
    nested-clauses.2:
      say: S kuratore=curator:kuratore | V atzina=admit+PAST , | L2 ka=that-clause | S2 vāze=vase , | O3 kuru=RELATIVE+ACCUSATIVE@nested-clauses | S3 muzejs=museum | V3 bija=AUXILIARY+PAST nopircis=buy:nopirkt+PARTICIPLE , | V2 ir=be | C2 kopija=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , O3 V3 S3 , V2 C2
        - kuratore atzina, ka vāze, kuru muzejs ir nopircis, bija kopija.
        - kuratore atzina, ka vāze, kuru muzejs nopircis, ir kopija.
        - kuratore atzina, ka vāze, kuru muzejs nopircis, bija kopija.
        - kuratore atzina, ka vāze, kuru nopircis muzejs, ir kopija.
        - kuratore atzina, ka vāze, kuru nopircis muzejs, bija kopija.
        - kuratore atzina, ka vāze, kuru ir nopircis muzejs, bija kopija.
      not: kuru > kura / kurai / kurš @relative-word-form
    nested-clauses.3:
      say: X [ vai=QUESTION ] | S [ tu=you ] | V zini=know , | L2 vai=whether | S2 šoferi=driver+PLURAL , | S3 kuru=whose-link@nested-clauses kravas_mašīnas=truck+PLURAL | T3 vakar=yesterday | V3 sadūrās=collide+PAST , | T2 joprojām=still | V2 ir=be | P2 slimnīcā=hospital+in ?
      clauses: 2=O 3=in-S2
      also: X S V , L2 S2 , S3 (T3 V3) , (T2 V2) P2
    nested-clauses.4:
      say: S [ es=i ] | V priecājos=glad:priecāties , | L2 ka=that-clause | S2 nodaļa=chapter , | O3 kuru=RELATIVE+ACCUSATIVE@nested-clauses | S3 [ mana=my ] redaktore=editor | V3 uzskatīja=consider-regard+PAST | C3 par=as:par lieku=superfluous , | V2 kļuva=become+PAST | C2 par=as:par lasītāju=reader+PLURAL+GENITIVE mīļāko=favorite .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 C2 V2 S2 , O3 S3 V3 C3
        - S V , L2 S2 , O3 (S3 C3 V3 / C3 V3 S3) , V2 C2
    nested-clauses.5:
      say: S ārsti=doctor+PLURAL | V brīdina=warn , | L2 ka=that-clause | S2 cilvēki=people , | S3 kuri=RELATIVE+PLURAL@nested-clauses | V3 guļ=sleep | M3 pārāk=too maz=little-amount , | V2 ir=be | C2 uzņēmīgāki=prone+COMPARATIVE | M2 pret=against>to infekcijām=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (V3 M3) , (V2-C2 M2) / S V , L2 (C2 M2) V2 S2 , S3 (V3 M3)
      not: kuri > kurš / kurus / kuriem @relative-word-form
    the-aside.1:
      say: S lēmums=decision , | X@aside-after-phrase jāsaka=must+say@extra-information , | V tika=PASSIVE+PAST pieņemts=accept+PARTICIPLE>make | M pārāk=too ātri=quickly un=and bez=without jebkādas=any:jebkāds apspriešanās=consultation .
      also:
        - X , S V M / S V , X , M
        - lēmums, jāsaka, tika pieņemts bez jebkādas apspriešanās un pārāk ātri.
        - S V M , X
      not: jāsaka > jāsacīt / jāteikt / jāsaku @fixed-expression(jāsaka)
    the-aside.2:
      say: S mans=my vecākais_brālis=older-brother , | S2 kurš=RELATIVE , | X2 starp_citu=incidentally@extra-information , | V2 necieš=abhor | O2 garas=long runas=speech+PLURAL , | V runāja=speak+PAST | T@duration-after-verb gandrīz=almost divas=two stundas=hour+PLURAL .
      clauses: 2=in-S
      also: S , S2 (, X2 , (V2 O2) / O2 , X2 , V2) , (V T) / X2 , S , S2 V2 O2 , V T
      not: starp_citu > starp_cits / starp_cita / pa_citu @fixed-expression(starp_citu)
    the-aside.3:
      say: S kalnu=mountain+PLURAL+GENITIVE ceļš=road , | L2 kā=as@extra-information | S2 [ jūs=you:jūs+POLITE ] | X2 droši_vien=probably | V2 atceraties=remember , | T ziemā=winter+in | V ir=be | C bēdīgi_slavens=notoriously:bēdīgi_slavens | M ar=with [ savu=own:savs ] bīstamību=treacherous:bīstamība .
      also: L2 S2 X2 V2 , ((S T) V C M / S V C M T) / S , L2 S2 X2 V2 , V C M T / (T S) , L2 S2 X2 V2 , V C M
    the-aside.4:
      say: S viņas=her līdzība=resemblance ar=with māti=mother – | L2 [ un=and ] | S2 es=i | V2 nepārspīlēju=not+exaggerate@extra-information – | V ir=be | C tiešām=really pārdabiska=uncanny .
      also:
        - S V C , L2 S2 V2 / S V – L2 S2 V2 – C
        - viņas līdzība ar māti – un es nepārspīlēju – tiešām ir pārdabiska.
    the-aside.5:
      say: S mūsu=our metode=method , | L2 ja=if@extra-information | O2 to=it | V2 var=can+one-general | V2b saukt=call-name | C2 par=as:par metodi=method , | T sākumā=at-first | V bija=be+PAST | C diezgan=rather haotiska=haphazard .
      also: S , L2 (O2 V2) V2b C2 , (T V C / V (T C)) / T S , L2 (O2 V2) V2b C2 , V C / (S T) V C , L2 (O2 V2) V2b C2
      not: par metodi > metodi @verb-takes-preposition(saukt,par) / par metode / par metodei @preposition-takes-case(par,ACCUSATIVE)
    story.1:
      say: S Leo=leo | V baidījās=fear-verb+PAST , | L2 ka=that-clause | S2 draugi=friend+PLURAL , | S3 kuri=RELATIVE+PLURAL | V3 bija=AUXILIARY+PAST iedvesmojuši=inspire+PARTICIPLE | O3 viņa=his tēlus=character-story+PLURAL , | V2 apvainosies=resent+FUTURE | O2 par=about saviem=own:savs>their portretiem=portrait+PLURAL .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romāns=novel , | X@aside-after-phrase jāatzīst=must+admit , | M sīki=in-detail | V aprakstīja=describe+PAST | O visas=all viņu=their dīvainības=idiosyncrasy+PLURAL .
    story.3:
      say: X@comment-first viņam=he+DATIVE>his par=for:par>to šausmām=consternation , | S Novākas_kundze=ms-novak , viņa=his augstprātīgās=haughty karalienes=queen+GENITIVE prototips=model-original , | V lūdza=ask-request+PAST | Vb satikties=meet:satikties>see .
    story.4:
      say: S es=i | V domāju=think , | L2 ka=that-clause | S2 karaliene=queen , | O3 kuru=RELATIVE+ACCUSATIVE | S3 visi=everyone | V3 sauc=call-name | C3 par=as:par sarežģītu=difficult:sarežģīts , | V2 ir=be | C2 jūsu=your:jūsu+POLITE vienīgais=sole saprātīgais=sensible tēls=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T tad=then | M bez=without neviena=none:neviens pārmetuma=reproach+GENITIVE vārda=word | S viņa=she | V pasniedza=hand-verb+PAST | R viņam=he+DATIVE | O sarakstu=list ar=with četrdesmit=forty pareizrakstības=spelling+GENITIVE kļūdām=mistake+PLURAL .
  questions:
    - Ko Novākas kundze domāja par karalieni? | Ka viņa ir saprātīga. | Ka viņa ir nežēlīga. | Ka viņa ir garlaicīga.
    - Ko viņa iedeva Leo? | Kļūdu sarakstu. | Sava jurista vēstuli. | Grāmatu parakstīšanai.

near-misses:
  title: Par mata tiesu
  patterns:
    deciding-factor:
      name: Kas visu izšķīra
      shape:
        - ja nebūtu S , S V+tu
        - bez M S būtu Vb
      notes: were-it-not-with(ja_nebūtu) negation-case(GENITIVE)
    on-the-verge:
      name: Gandrīz jau noticis
      shape:
        - S V uz … sliekšņa
        - S jau grasījās Vb , kad S V
      notes: on-the-verge-with(uz_…_sliekšņa) on-the-verge-with(grasīties)
  sentences:
    deciding-factor.1:
      say: L2 ja=if | V2 nebūtu=not+be+CONDITIONAL@were-it-not-with(ja_nebūtu) | S2@focus-last ikgadējās=annual dotācijas=subsidy+GENITIVE , | S teātris=theater | T [ jau=already ] sen=long-ago | V būtu=AUXILIARY+CONDITIONAL | Vb slēgts=close:slēgt+PARTICIPLE .
      also:
        - L2 (V2 S2) , S (T V) Vb / S (T V) Vb , L2 (V2 S2)
        - L2 V2 S2 , (T S V Vb / S V Vb T) / S V Vb T , L2 V2 S2
      not: nebūtu > nav / nebija / nebūs @form-needed(CONDITIONAL)
    deciding-factor.2:
      say: L2 ja=if | V2 nebūtu=not+be+CONDITIONAL@were-it-not-with(ja_nebūtu) [ bijis=be+PARTICIPLE ] | S2@focus-last jūsu=your:jūsu+POLITE gudrā=wise padoma=counsel+GENITIVE , | S [ es=i ] | V būtu=AUXILIARY+CONDITIONAL | Vb parakstījusi=sign+PARTICIPLE | O to=that līgumu=contract .
      also:
        - L2 V2 S2 , S (V O) Vb / S (V Vb O / (V O) Vb) , L2 V2 S2
        - L2 V2 S2 , O S V Vb / O S V Vb , L2 V2 S2
      not: padoma > padomu / padomam / padomā @negation-case(GENITIVE)
    deciding-factor.3:
      say: L2 ja=if | V2 nebūtu=not+be+CONDITIONAL@were-it-not-with(ja_nebūtu) | S2@focus-last ikdienas=daily mocību=drudgery+GENITIVE ar=with trauku=dishes+GENITIVE mazgāšanu=wash+VERBAL_NOUN , | S mans=my darbs=job | V būtu=be+CONDITIONAL | C ideāls=perfect .
      also:
        - S V C , L2 V2 S2
        - ja nebūtu mocību ar ikdienas trauku mazgāšanu, mans darbs būtu ideāls.
    deciding-factor.4:
      say: M bez=without@were-it-not-with(bez) mūsu=our vārtsardzes=goalkeeper:vārtsardze+GENITIVE apbrīnojamās=remarkable veiklības=agility | S [ mēs=we ] | V būtu=AUXILIARY+CONDITIONAL zaudējušas=lose-game+PARTICIPLE | P finālā=final-match+in .
      also:
        - (M S) (V P) / S (V P) M
        - bez apbrīnojamās mūsu vārtsardzes veiklības mēs būtu zaudējušas finālā.
    deciding-factor.5:
      say: L2 ja=if | V2 nebūtu=not+be+CONDITIONAL@were-it-not-with(ja_nebūtu) | S2@focus-last viņa=his kautrības=timidity+GENITIVE , | S visi=everyone | V zinātu=know+CONDITIONAL | O par=about viņa=his dotībām=aptitude mūzikā=music+in .
      also:
        - L2 V2 S2 , O (V S) / (S V O / O V S) , L2 V2 S2
        - L2 V2 S2 , S O V / S O V , L2 V2 S2
      not: zinātu > zina / zināja / zinās @form-needed(CONDITIONAL)
    on-the-verge.1:
      say: S uzņēmums=company | V bija=be+PAST | P uz=on sabrukuma=collapse-noun+GENITIVE sliekšņa=verge@on-the-verge-with(uz_…_sliekšņa) , | L2 kad=when-link | S2 [ kāda=some:kāds ] mecenāte=philanthropist:mecenāte | V2 samaksāja=pay:samaksāt+PAST | O2 tā=its parādus=debt+PLURAL .
      also:
        - S V P , L2 O2 V2 S2 / L2 S2 V2 O2 , S V P
        - kad uzņēmums bija uz sabrukuma sliekšņa, kāda mecenāte samaksāja tā parādus.
      not: sliekšņa > slieksnis / slieksnī / slieksnim @preposition-takes-case(uz,GENITIVE)
    on-the-verge.2:
      say: S šīs=this+PLURAL upes=river+PLURAL | T agrāk=formerly | V mudžēja=teem+PAST | M no=from>with zivīm=fish+PLURAL , | S2 kas=RELATIVE | T2 tagad=now | V2 ir=be | P2 uz=on izmiršanas=extinction+GENITIVE robežas=border>verge@on-the-verge-with(uz_…_robežas) .
      clauses: 2=in-M
      also: (S T) V M , S2 (T2 V2) P2
      not: izmiršanas > izmiršana / izmirt / izmiršanu @form-needed(GENITIVE)
    on-the-verge.3:
      say: S [ es=i ] | T [ jau=already ] | V grasījos=about-to:grasīties+PAST>verge+be@on-the-verge-with(grasīties) | Vb norāt=rebuke | O [ savu=own:savs>my ] palīgu=assistant , | L2 kad=when-link | V2 pamanīju=notice+i+PAST | O2 [ pati=self:pats ] savu=own:savs kļūdu=mistake .
      also:
        - L2 V2 O2 , S T V Vb O / S T V O Vb , L2 V2 O2
        - es jau grasījos norāt savu palīgu, kad pati pamanīju savu kļūdu.
        - T V Vb O , L2 S V2 O2
        - kad es jau grasījos norāt savu palīgu, pamanīju pati savu kļūdu.
      not: norāt > norāju / norāšu / norājot @verb-form-after(grasīties,INFINITIVE)
    on-the-verge.4:
      say: T pēc=after gadiem=year+PLURAL ilgiem=long:ilgs minējumiem=conjecture+PLURAL | S zinātnieki=scientist+PLURAL | V ir=be | C [ pavisam=completely:pavisam ] tuvu=near:tuvu>verge@on-the-verge-with(pavisam_tuvu) | M noslēpuma=mystery+GENITIVE atšķetināšanai=unravel+VERBAL_NOUN+DATIVE .
      also:
        - S T V C M / S V C M T
        - T S V M C
    on-the-verge.5:
      say: S viņa=she | V bija=be+PAST | C tik=so-degree sajūsmināta=elated | M par=about>by [ šo=this ] ziņu=news , | L2 ka=that-clause | X2 gandrīz=almost>verge@nearly-with(gandrīz) | V2 apraudājās=cry:apraudāties+PAST>tear .
      also:
        - (S M) V C , L2 X2 V2
        - S V M C , L2 X2 V2
    story.1:
      say: S Toms=tom | T jau=already gandrīz=almost>verge | V bija=AUXILIARY+PAST aizmidzis=fall-asleep+PARTICIPLE , | L2 kad=when-link | S2 viņa=his suns=dog | V2 sāka=begin+PAST | M2@detail-between-verbs histēriski=hysterically | V2b riet=bark .
    story.2:
      say: V2@infinitive-first nespēdams=not+manage+PARTICIPLE>unable | V2b nomierināt=calm-verb | O2 dzīvnieku=animal , | S viņš=he | M negribīgi=reluctantly | V sekoja=follow+PAST | O tam=it+DATIVE | P uz=to restorānu=restaurant .
    story.3:
      say: P virtuvē=kitchen+in | S apsvilis=singe:apsvilt+PARTICIPLE dvielis=towel uz=on karstās=hot plīts=stove | T kuru_katru_brīdi=about-to | V varēja=can+PAST>about-to | Vb aizdegties=catch-fire .
    story.4:
      say: L2 ja=if | V2 nebūtu=not+AUXILIARY+CONDITIONAL bijis=be+PARTICIPLE | S2@focus-last viņa=his varonīgā=heroic suņa=dog+GENITIVE , | S Toms=tom | V būtu=AUXILIARY+CONDITIONAL zaudējis=lose:zaudēt+PARTICIPLE | O visu=everything .
    story.5:
      say: L tomēr=however | S varonis=hero-brave | O plīti=stove | V bija=AUXILIARY+PAST ignorējis=ignore+PARTICIPLE | L2 un=and | M2@manner-before-verb ilgpilni=wistfully | V2 raudzījās=gaze+PAST | O2 uz=to>at ledusskapi=refrigerator .
      clauses: 2=main
  questions:
    - Kas kuru katru brīdi varēja aizdegties? | Dvielis. | Aizkars. | Ēdienkarte.
    - Kas suni interesēja patiesībā? | Ledusskapis. | Dūmi. | Kaķis aiz loga.

economy:
  title: Vārdu taupīšana
  patterns:
    leaving-out-repeats:
      name: Atkārtojumu izlaišana
      shape: S V O , bet S – O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Atsaukšanās pēc kārtas
      shape:
        - pirmais V C , otrais – C
        - S un S V attiecīgi O un O
      notes: former-latter-with(pirmais,otrais) respectively-with(attiecīgi)
  sentences:
    leaving-out-repeats.1:
      say: S daži=some:daži [ cilvēki=people ] | O@object-before-verb laimi=happiness | V atrod=find | P spontanitātē=spontaneity+in , | L2 [ bet=but>and ] | S2 citi=other+PLURAL – | P2 rūpīgi=carefully:rūpīgi plānotā=plan-verb+PARTICIPLE ikdienā=routine+in .
      clauses: 2=main
      also: (S V O / O S V) P , L2 S2 – P2 / S (V O) P2 , L2 S2 – P
      not: ikdienā > ikdiena / ikdienu / ikdienai @parallel-halves
      notes: repeat-left-out
    leaving-out-repeats.2:
      say: E [ manai=my ] jaunākajai_māsai=younger-sister+DATIVE | V ir=be>have | S ķēriens=knack | M uz=to>for zinātni=science , | L2 [ bet=but>and ] | E2 man=i+DATIVE – | M2@focus-last uz=to>for kulināriju=cooking .
      clauses: 2=main
      also: E2 V S M2 , L2 E – M / E S V M , L2 E2 – M2
      not: man > es / mani / manis @experiencer-case(DATIVE)
      notes: repeat-left-out
    leaving-out-repeats.3:
      say: S pirmais=first kritiķis=critic | V nosauca=call-name:nosaukt+PAST | O romānu=novel | C par=as:par lirisku=lyrical , | S2 otrais=second – | C2 par=as:par sentimentālu=sentimental , | L3 [ bet=but>and ] | S3 trešais=third – | C3 par=as:par garlaicīgu=tedious .
      clauses: 2=main 3=main
      also: (S O) V C , S2 – C2 , L3 S3 – C3
      notes: repeat-left-out
    leaving-out-repeats.4:
      say: R@topic-first prezentācijai=presentation+DATIVE | S [ mēs=we ] | V atvēlējām=allot+PAST | O divas=two stundas=hour+PLURAL , | L2 [ bet=but>and ] | R2@topic-first jautājumiem=question+PLURAL+DATIVE – | O2@focus-last tikai=only desmit=ten minūtes=minute+PLURAL .
      clauses: 2=main
      also: (S (V O R) / O S V R / R S V O) , L2 (R2 – O2 / O2 – R2)
      not: jautājumiem > jautājumi / jautājumus / jautājumu @parallel-halves
      notes: repeat-left-out
    leaving-out-repeats.5:
      say: S viņa=she | V varēja=can+PAST | Vb simulēt=feign | O slimību=illness , | L2 lai=so-that | V2 izvairītos=avoid+CONDITIONAL | O2 no=from sanāksmes=meeting , | L3 bet=but | V3 izvēlējās=choose+PAST | O3@object-between-verbs to=it@stand-in-word(to) | V3b nedarīt=not+do .
      clauses: 3=main
      also: (S V Vb O , L2 V2 O2 / L2 V2 O2 , S V Vb O) , L3 V3 (O3 V3b)
    former-and-latter.1:
      say: "E man=i+DATIVE | V ir=be>have | S kaķis=cat un=and suns=dog : | S2 pirmais=former-first@former-latter-with(pirmais,otrais) | V2 [ ir=be ] | C2 slinks=lazy , | L3 [ bet=but>and ] | S3 otrais=latter – | C3 enerģisks=energetic ."
      clauses: 2=main 3=main
      also: "man ir suns un kaķis: pirmais ir enerģisks, bet otrais – slinks."
      not: pirmais > pirmā / pirmo / pirmie @word-agrees-with(pirmais,kaķis)
    former-and-latter.2:
      say: P galvenajā=main ēkā=building+in un=and piebūvē=annex+in | V@verb-before-new-subject ir=be>have | X@particle-before-focus(attiecīgi) attiecīgi=respectively@respectively-with(attiecīgi) | S@new-subject-last divdesmit=twenty un=and divpadsmit=twelve istabas=room+PLURAL .
      also:
        - P X V S / P V S X
        - piebūvē un galvenajā ēkā ir attiecīgi divpadsmit un divdesmit istabas.
      not: attiecīgi > attiecīgs / attiecīga / attiecīgais @word-never-changes(attiecīgi)
    former-and-latter.3:
      say: L2 ja=if | E2 [ man=i+DATIVE ] | V2 [ ir=AUXILIARY ] jāizvēlas=must+choose | O2 starp=between glaimiem=flattery un=and atklātu=candid kritiku=criticism , | S [ es=i ] | V dodu_priekšroku=prefer | O pēdējai=last+DATIVE>latter@stand-in-word(pēdējai) .
      also:
        - S V O , L2 E2 V2 O2
        - L2 E2 O2 V2 , S V O
      not: pēdējai > pēdējā / pēdējo / pēdējās @verb-takes-case(dot_priekšroku,DATIVE)
    former-and-latter.4:
      say: S viņu=their dēls=son un=and meita=daughter | V studē=study | X@particle-before-focus(attiecīgi) attiecīgi=respectively@respectively-with(attiecīgi) | O zooloģiju=zoology un=and antropoloģiju=anthropology .
      also:
        - S X V O / S V O X
        - viņu meita un dēls studē attiecīgi antropoloģiju un zooloģiju.
    former-and-latter.5:
      say: S [ mēs=we ] | V apsvērām=consider+PAST | O gan=both:gan koku=wood , gan=and:gan tēraudu=steel , | L2 bet=but | S2 tikai=only pēdējais=last>latter@stand-in-word(pēdējais) | V2 bija=be+PAST | C2 pietiekami=sufficiently izturīgs=durable .
      clauses: 2=main
      also: S V O , L2 C2 V2 S2
    story.1:
      say: "S Toms=tom un=and Omars=omar | V piedalījās=take-part+PAST | P zupu=soup+PLURAL+GENITIVE konkursā=contest+in : | S2 pirmais=former-first – | M2@focus-last pašpārliecināti=confidently:pašpārliecināti , | S3 otrais=latter – | M3@focus-last kļūdas_pēc=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Toms=tom | V atnesa=bring+PAST | O iespaidīgu=formidable retu=rare garšvielu=spice+PLURAL+GENITIVE kolekciju=collection , | L2 bet=but>and | S2 Omars=omar – | O2 vienu=one vienīgu=sole sīpolu=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first visiem=everyone+DATIVE par=for:par>to izbrīnu=amazement , | S pavārs=cook-noun un=and skolotājs=teacher | V ieņēma=finish-rank+PAST | Xb@particle-before-focus(attiecīgi) attiecīgi=respectively | O otro=second un=and pirmo=first vietu=place .
    story.4:
      say: S Omars=omar | M ar=with šausmām=consternation>aghast | V atklāja=discover+PAST , | L2 ka=that-clause | V2 ir=AUXILIARY aiznesis=carry:aiznest+PARTICIPLE | R2 tiesnešiem=judge-contest+PLURAL+DATIVE | O2 Toma=tom+GENITIVE rezerves=spare katlu=pot .
      clauses: 2=O
    story.5:
      say: O@topic-first zaudējumu=lose-game:zaudējums pašam=self:pats sev=self+DATIVE | S Toms=tom | V uzņēma=receive:uzņemt+PAST>be | M@focus-last augstsirdīgi=magnanimous+ADVERBIAL , | L2 tāpēc=so | S2 viņš=he | V2 paturēja=keep+PAST | O2 medaļu=medal , | L3 bet=but>and | S3 Omars=omar – | O3 ziedus=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Kāpēc Omars uzvarēja? | Viņš kļūdas pēc pasniedza Toma zupu. | Viņš izmantoja retas garšvielas. | Tiesnešiem ļoti garšoja sīpoli.
    - Ko Omars paturēja? | Ziedus. | Medaļu. | Katlu.

the-last-word:
  title: Pēdējais vārds
  patterns:
    conceding-then-returning:
      name: Piekrist un palikt pie sava
      shape:
        - jāatzīst , S V , taču S V
        - S varbūt V C , tomēr S V
      notes: concede-return-with(jāatzīst,taču)
    all-the-more:
      name: Iemesls, kas visu pastiprina
      shape: S V vēl jo C+āks tāpēc , ka S V
      notes: all-the-more-with(vēl_jo) reason-with(tāpēc_ka)
      forms: vērtīga → vēl jo vērtīgāka
  sentences:
    conceding-then-returning.1:
      say: X jāatzīst=admittedly@concede-return-with(jāatzīst,taču) , | S metode=method | V ir=be | C novecojusi=outmoded , | L2 taču=but:taču | S2 [ tā=it ] | T2 joprojām=still | V2 darbojas=work-function | M2 labāk=well+COMPARATIVE | M2b nekā=than jebkura=any cita=other .
      clauses: 2=main
      also:
        - (X , S V C / S , X , V C) , L2 S2 (T2 V2) M2 M2b
        - X , S V C , L2 T2 S2 V2 M2 M2b
      not: taču > nekā / lai / nevis @contrast-with(taču)
    conceding-then-returning.2:
      say: X@comment-first tiesa=true:tiesa@concede-return-with(tiesa,tomēr) , | O@topic-first daudzus=many:daudzi uzdevumus=task+PLURAL | V var=can | Vb automatizēt=automate , | L2 tomēr=however>but | S2 cilvēka=human spriestspēja=judgment | V2 paliek=remain | C2 vissvarīgākā=paramount .
      clauses: 2=main
      also: X , (O V Vb / (V Vb) O) , (L2 S2 V2 C2 / S2 L2 V2 C2 / (L2 C2) V2 S2)
    conceding-then-returning.3:
      say: S viņš=he | X varbūt=perhaps>may@concede-return-with(varbūt,taču) | V [ arī=PARTICLE ] ir=be | C vientuļnieks=recluse , | L2 taču=but:taču | T2 nekad=never | V2 nav=not+AUXILIARY atteicies=refuse+PARTICIPLE | V2b palīdzēt=help | R2 kaimiņam=neighbor+DATIVE .
      clauses: 2=main
      also: (S X) V C , L2 (T2 V2 (V2b R2) / (R2 V2b) T2 V2)
      not: nav > ir @negative-concord(nekad) / neesmu / neesi @verb-agrees
    conceding-then-returning.4:
      say: S [ es=i ] | V atzīstu=concede@concede-return-with(atzīstu,taču) , | L2 ka=that-clause | S2 [ tu=you ] | V2 biji=be+PAST | C2 noguris=tired , | L3 taču=but:taču | S3 tas=that | V3 neattaisno=not+excuse-verb | O3 tavas=your nievājošās=disparaging piezīmes=remark+PLURAL .
      clauses: 2=O 3=main
      also: S V , L2 S2 V2 C2 , L3 (S3 O3) V3
      not: taču > nekā / lai / nevis @contrast-with(taču)
    conceding-then-returning.5:
      say: "X protams=of-course@concede-return-with(protams,taču) , | E mums=we+DATIVE | V bija=be+PAST>have | S [ savas=own:savs>our ] bažas=qualm , | L2 taču=but:taču | S2 fakts=fact | V2 paliek=remain | C2 [ fakts=fact ] : | S3 plāns=plan | V3 izdevās=succeed+PAST ."
      clauses: 2=main 3=main
      also: "(E , X , V S / S E , X , V / X , S E V) , L2 S2 V2 C2 : S3 V3"
    all-the-more.1:
      say: S viņas=her panākumi=success | V ir=be | C vēl_jo=all-the-more:vēl_jo@all-the-more-with(vēl_jo) apbrīnojamāki=remarkable+COMPARATIVE | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | E2 viņai=she+DATIVE | V2 nebija=not+be+PAST>not+have | S2 [ neviena=nobody+GENITIVE ] , | O3 kam=RELATIVE+DATIVE | V3 līdzināties=emulate .
      clauses: 3=in-S2
      also: C S V L2 E2 V2 S2 , O3 V3
      not: apbrīnojamāki > apbrīnojamāks / apbrīnojamāka / apbrīnojamākus @adjective-agrees
    all-the-more.2:
      say: S klusums=silence | V bija=be+PAST | C vēl_jo=all-the-more:vēl_jo@all-the-more-with(vēl_jo) satraucošāks=unnerving+COMPARATIVE | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | S2 māja=house | V2 bija=be+PAST | C2 pilna=full ar=with bērniem=child+PLURAL .
      also:
        - L2 S2 V2 C2 , S V C / C S V L2 S2 V2 C2
        - klusums bija vēl jo satraucošāks tāpēc, ka māja bija ar bērniem pilna.
    all-the-more.3:
      say: S [ es=i ] | V novērtēju=value-verb | O jūsu=your:jūsu+POLITE apciemojumu=visit-noun | M@focus-last vēl_jo_vairāk=all-the-more@all-the-more-with(vēl_jo_vairāk) | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | S2 [ jūs=you:jūs+POLITE ] | V2 esat=be | C2 tik=so-degree aizņemta=busy .
      also: ((S O) (V M) / S M V O) L2 S2 V2 C2 / L2 S2 V2 C2 , S (V O M)
      not: vēl_jo_vairāk > vēl_jo_daudz / vēl_jo_visvairāk / vairāk_jo_vēl @fixed-expression(vēl_jo_vairāk)
    all-the-more.4:
      say: S kļūda=mistake | V ir=be | C vēl_jo=all-the-more:vēl_jo@all-the-more-with(vēl_jo) ironiskāka=ironic+COMPARATIVE | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | S2 [ tā=it ] | V2 parādās=appear | P2 grāmatā=book+in par=about precizitāti=accuracy .
      also:
        - C S V L2 S2 V2 P2 / L2 S2 V2 P2 , S V C
    all-the-more.5:
      say: O@topic-first šo=this bibliotēku=library | E mums=we+DATIVE | V vajag=need | M@focus-last vēl_jo_vairāk=all-the-more@all-the-more-with(vēl_jo_vairāk) | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | P2 tuvumā=vicinity+in | V2 nav=not+exist | S2@new-subject-last [ nevienas=none:neviens ] citas=other+GENITIVE .
      also: (E V O M / (O E) (V M) / E M V O) L2 (P2 V2 S2) / L2 (P2 V2 S2) , (E V O / (O E) V) M
      not: ka > kas / ko / lai @fixed-pair(tāpēc,ka)
    story.1:
      say: T desmit=ten gadus=year+PLURAL pēc=after ierašanās=arrive+VERBAL_NOUN pilsētā=town+in | S Mija=mia | V uzaicināja=invite+PAST | O visus=all savus=own:savs>her draugus=friend+PLURAL | P uz=to vakariņām=dinner .
    story.2:
      say: X jāatzīst=admittedly , | S es=i | R jums=you-plural+DATIVE | T bieži=often | V esmu=AUXILIARY likusi=CAUSATIVE+PARTICIPLE | Vb gaidīt=wait , | L2 taču=but:taču | T2 šovakar=tonight | V2 ierados=arrive+i+PAST | C2 pirmā=first .
      clauses: 2=main
    story.3:
      say: S jūsu=your:jūsu draudzība=friendship | V ir=be | C vēl_jo=all-the-more:vēl_jo dārgāka=precious+COMPARATIVE | L2 tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | S2 es=i | P2 šeit=here | V2 ierados=come:ierasties+PAST | C2 kā=as svešiniece=stranger:svešiniece .
    story.4:
      say: M pēc=after>by klusas=tacit vienošanās=agreement:vienošanās | S neviens=nobody | V nepieminēja=not+mention+PAST , | L2 ka=that-clause | S2 Leo=leo | V2 bija=AUXILIARY+PAST pagriezis=set-clock+PARTICIPLE | O2 viņas=her pulksteni=watch-noun | M2 stundu=hour uz_priekšu=ahead .
      clauses: 2=O
    story.5:
      say: S jūs=you:jūs+POLITE | X varbūt=perhaps>may | T ne=not vienmēr=always | V esat=be | C punktuāla=punctual , | Xb mīļā=dear Mija=mia , | L2 taču=but:taču | O2 jūs=you:jūs+POLITE+ACCUSATIVE | T2 vienmēr=always | V2 ir=AUXILIARY bijis=be+PARTICIPLE | C2 vērts=worth | V2b gaidīt=wait>wait-noun .
      clauses: 2=main
  questions:
    - Ko Mija svinēja? | Desmit gadus šajā pilsētā. | Savu dzimšanas dienu. | Jaunās studijas atklāšanu.
    - Kāpēc viņa ieradās pirmā? | Leo bija pagriezis viņas pulksteni. | Viņa bija atbraukusi ar taksometru. | Pārējie bija apmaldījušies.
