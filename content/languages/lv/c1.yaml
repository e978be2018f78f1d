emphasis:
  title: Uzsvars
  patterns:
    singling-out:
      name: Cilvēka vai lietas izcelšana
      shape:
        - tieši S V O
        - O V tieši S
      notes: single-out-with(tieši) emphasis-first focus-last
    leading-up:
      name: Galvenais pašās beigās
      shape:
        - tas , kas E V , ir C
        - O V S
      notes: lead-up-with(tas_…_kas) focus-last
  sentences:
    singling-out.1:
      say: S@emphasis-first tieši=exactly>FOCUS@single-out-with(tieši) Nīna=nina | V atrada=find+PAST | O fosiliju=fossil | P pie=at>near vecā=old tilta=bridge .
      also:
        - S (V O P) / (O P) V S
        - P S V O
      not: tieši > tiešs / tiešu / tiešais @word-never-changes(tieši)
    singling-out.2:
      say: S@emphasis-first tieši=exactly>FOCUS@single-out-with(tieši) vienkāršība=simplicity | V padara=make:padarīt | O šo=this dizainu=design>design+it | C tik=so-degree skaistu=beautiful .
      also:
        - S O V C / (O C) V S / O S V C
        - O V C S
      not: skaistu > skaists / skaisti / skaista @adjective-agrees
    singling-out.3:
      say: S@emphasis-first tieši=exactly>FOCUS@single-out-with(tieši) jūs=you:jūs+POLITE | O mani=i+ACCUSATIVE | V nomierinājāt=reassure+PAST , | L2 kad=when-link | S2 [ es=i ] | V2 gribēju=want+PAST | V2b slēgt=close:slēgt | O2 studiju=studio .
      also: (S (O V) / O V S) , L2 S2 V2 (V2b O2) / L2 S2 V2 (V2b O2) , (S (O V) / O V S)
    singling-out.4:
      say: P@emphasis-first tieši=exactly>FOCUS@single-out-with(tieši) Tokijā=tokyo+in | S [ mēs=we ] | T pirmoreiz=first-time | V sadarbojāmies=collaborate+PAST | M lielā=large projektā=project+in .
      also:
        - P S V (T M) / P T S V M / (S T M) V P / (S T) V M P
        - P S (T M) V / P S M V T
      not: tieši > tiešs / tieša / tiešais @word-never-changes(tieši)
    singling-out.5:
      say: O@topic-first kolēģus=colleague+PLURAL | V@verb-before-new-subject aizvaino=offend | S@new-subject-last [ tieši=exactly>FOCUS@single-out-with(tieši) ] viņa=his sarkasms=sarcasm , nevis=not:nevis kritika=criticism .
      also:
        - S (V O)
        - tieši viņa sarkasms aizvaino kolēģus, nevis kritika.
        - viņa kolēģus aizvaino tieši sarkasms, nevis kritika.
        - tieši sarkasms, nevis kritika aizvaino viņa kolēģus.
        - tieši viņa sarkasms kolēģus aizvaino, nevis kritika.
    leading-up.1:
      say: S tas=that>what@lead-up-with(tas_…_kas) , | S2 kas=RELATIVE>what | E2 man=i+DATIVE | C2@focus-last vajadzīgs=necessary>need , | V ir=be | C plaša=spacious telpa=room:telpa ar=with labu=good ventilāciju=ventilation .
      clauses: 2=in-S
      also: C V S , S2 E2 C2
      not: kas > ko / ka / kam @relative-word-form
    leading-up.2:
      say: P Nīnā=nina+in>nina+about | S [ mēs=we ] | M visvairāk=most@lead-up-with(visvairāk) | V apbrīnojam=admire | O@focus-last [ viņas=her ] sīkstumu=resilience grūtos=difficult laikos=times-period+in .
      also: (P S M) V O / (S M) V P O / O (S P) (M V)
    leading-up.3:
      say: O@topic-first pētniekus=researcher+PLURAL | V@verb-before-new-subject satrauc=worry-someone | S@new-subject-last [ tieši=exactly>FOCUS@single-out-with(tieši) ] bioloģiskās_daudzveidības=biodiversity+GENITIVE zudums=loss mūsu=our upēs=river+PLURAL+in .
      also: S (V O)
      not: pētniekus > pētnieki / pētniekiem / pētniekos @object-case(ACCUSATIVE)
    leading-up.4:
      say: S viss=all@lead-up-with(viss_…_ko) , | O2 ko=RELATIVE+ACCUSATIVE | S2 [ es=i ] | V2 gribu=want | T2 pēc=after garlaicīgas=tedious sanāksmes=meeting , | V ir=be | C spirdzinoša=refreshing pastaiga=walk-noun .
      clauses: 2=in-S
      also: S , O2 (S2 T2) V2 , V C / T2 S , O2 S2 V2 , V C / C V S , O2 S2 (V2 T2) / (C T2) V S , O2 S2 V2
      not: ko > kas / ka / kam @relative-word-form
    leading-up.5:
      say: S pirmais=first>first-adv@lead-up-with(pirmais_…_ko) , | O2 ko=RELATIVE+ACCUSATIVE>what | E2 [ jums=you:jūs+POLITE+DATIVE ] | V2 vajadzētu=should | V2b darīt=do , | V ir=be | Vb atvienot=unplug | O visas=all>every elektroierīces=appliance+PLURAL | P virtuvē=kitchen+in .
      clauses: 2=in-S
      also: S , O2 E2 V2 V2b , V (Vb P) O / Vb (O P) V S , O2 E2 V2 V2b
    story.1:
      say: T katru=every rītu=morning | S Silvas_kungs=mr-silva | V atklāja=discover+PAST , | L2 ka=that-clause | P2 no=from viņa=his dārza=garden | V2@verb-before-new-subject pazudis=disappear+PARTICIPLE | S2@new-subject-last vēl=more:vēl>other viens=one>other stāds=seedling .
      clauses: 2=O
    story.2:
      say: V esmu=be+i | C pārliecināts=certain , | L2 ka=that-clause | S2@emphasis-first tieši=exactly>FOCUS jūsu=your:jūsu+POLITE suns=dog | V2 posta=destroy | O2 manus=my dārzeņus=vegetable+PLURAL .
      clauses: 2=O
    story.3:
      say: S Toms=tom | M negribīgi=reluctantly | V piekrita=agree-consent+PAST | Vb pavadīt=spend-time | O dzestru=chilly nakti=night , | M2@manner-before-verb kopā=together ar=with viņu=he | V2@verb-before-object sargājot=watch:sargāt+CONVERB | O2 dārzu=garden .
    story.4:
      say: S tas=that>what , | O2 ko=RELATIVE+ACCUSATIVE>what | S2 viņi=they | V2 ieraudzīja=see:ieraudzīt+PAST | T2 pusnaktī=midnight+at , | V bija=be+PAST | C gliemežu=snail+PLURAL+GENITIVE armija=army , | S3 kas=RELATIVE | V3 soļoja=march-verb+PAST | P3 uz=to>toward salātu=lettuce+GENITIVE pusi=side>toward .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T nākamajā=next dienā=day+in | S suns=dog | V saņēma=receive+PAST | O oficiālu=formal atvainošanos=apology un=and milzīgu=enormous kaulu=bone .
  questions:
    - Kas postīja dārzeņus? | Gliemeži. | Baloži. | Toma suns.
    - Ko suns saņēma līdz ar atvainošanos? | Kaulu. | Bumbu. | Segu.

whatever-happens:
  title: Lai kas arī notiktu
  patterns:
    no-matter-how:
      name: Pakāpei nav nozīmes
      shape: lai cik C S V+tu , S V
      notes: no-matter-with(lai_cik) verb-form-after(lai_cik,CONDITIONAL)
    covering-every-case:
      name: Jebkurā gadījumā
      shape:
        - lai kas/kur arī S V+tu , S V
        - S V neatkarīgi no tā , vai … vai ne
      notes: no-matter-with(lai_kas) whether-or-not-with(vai_…_vai_ne)
  sentences:
    no-matter-how.1:
      say: L2 lai=no-matter:lai@no-matter-with(lai_cik) | X2@particle-second(arī) [ arī=PARTICLE ] | C2@opener-first(cik) cik=how:cik nogurusi=tired | S2 Sāra=sara | V2 būtu=be+CONDITIONAL , | S viņa=she | T vienmēr=always | V ir=be | C taktiska=tactful | M pret=toward:pret>with pacientiem=patient+PLURAL .
      also:
        - L2 (X2 C2 (S2 V2) / C2 (S2 X2-V2)) , (S (T V) C M / (S M) T V C)
        - (S2 (T V) C M / (S2 M) T V C) , L2 (X2 C2 S / C2 S X2) V2
        - L2 (X2 C2 S / C2 S X2) V2 , (S2 (T V) C M / (S2 M) T V C)
        - L2 X2 C2 (S2 V2) , S T (V M) C / S2 , L2 X2 C2 S V2 , (T V C M / M T V C)
        - L2 (X2 C2) V2 , S2 (T V C M / M T V C) / S2 (T V C M / M T V C) , L2 (X2 C2) V2 / S2 , L2 (X2 C2) V2 , T V C M ~S
        - L2 C2 X2 S2 V2 , S (T V C M / M T V C)
        - lai cik arī nogurusi Sāra būtu, viņa vienmēr ir taktiska pret pacientiem.
      not: cik > ko / tik / daudz @fixed-expression(lai_cik)
    no-matter-how.2:
      say: L2 lai=no-matter:lai@no-matter-with(lai_kā) | M2@opener-first(kā) kā=how>how+much | S2 tu=you | R2 man=i+DATIVE | V2 glaimotu=flatter+CONDITIONAL , | O@topic-first [ savu=own:savs>my ] mašīnu=car | S [ es=i ] | R [ tev=you+DATIVE ] | V neaizdošu=not+lend+FUTURE .
      also: L2 M2 S2 (R2 V2) , (S (R V) O / S (R O) V / O S R V) / (S (R V) O / S (R O) V / O S R V) , L2 M2 S2 (R2 V2)
      not: glaimotu > glaimot / glaimots / glaimodams @verb-form-after(lai_kā,CONDITIONAL)
    no-matter-how.3:
      say: L2 lai=no-matter:lai@no-matter-with(lai_cik) | T2@opener-first(cik) cik=how:cik bieži=often | S2 mēs=we | V2 tīrītu=clean-verb+CONDITIONAL | O2 balkonu=balcony , | S baloži=pigeon+PLURAL | T vienmēr=always | V atgriežas=return .
      also: L2 T2 S2 (V2 O2) , S (T V) / S (T V) , L2 T2 S2 (V2 O2)
    no-matter-how.4:
      say: E žurnālistam=journalist+DATIVE | V [ ir=AUXILIARY ] jāpārbauda=must+check | O visas=all>every baumas=rumor , | L2 lai=no-matter:lai@no-matter-with(lai_cik) | C2@opener-first(cik) cik=how:cik ticamas=plausible | S2 tās=it | V2 izklausītos=sound-verb+CONDITIONAL .
      also:
        - O , L2 C2 S2 V2 , E V / L2 C2 S2 V2 , E V O / O E V , L2 C2 S2 V2
        - lai cik ticamas baumas izklausītos, žurnālistam tās visas ir jāpārbauda.
        - lai cik ticamas izklausītos baumas, žurnālistam tās visas ir jāpārbauda.
        - E O V , L2 C2 S2 V2 / E V O , L2 C2 V2 S2
        - E V O , L2 C2 V2 ~S2
    no-matter-how.5:
      say: L2 lai=no-matter:lai@no-matter-with(lai_cik) | C2@opener-first(cik) cik=how:cik biedējošs=daunting | V2@verb-after-opener šķistu=seem+CONDITIONAL | S2 uzdevums=task , | S šīs=this+PLURAL sievietes=woman+PLURAL | O to=it | V pabeigs=finish+FUTURE .
      also:
        - L2 C2 (V2 S2) , S (O V) / S (O V) , L2 C2 (V2 S2)
        - lai cik uzdevums šķistu biedējošs, šīs sievietes to pabeigs.
      not: lai cik > cik lai / lai tik / ja cik @fixed-expression(lai_cik)
    covering-every-case.1:
      say: L2 lai=no-matter:lai>whatever@no-matter-with(lai_kas) | S2@opener-first(kas) kas=what>whatever | X2 [ arī=PARTICLE ] | V2 notiktu=happen+CONDITIONAL | P2 darbā=work-noun+at , | S [ tu=you ] | T vienmēr=always | V vari=can | R@object-between-verbs man=i+DATIVE | Vb uzticēties=confide .
      also:
        - L2 ((S2 X2) (V2 P2) / S2 P2 X2 V2) , (S (T V R) Vb / S (T V) Vb R / R S T V Vb)
        - (S (T V R) Vb / S (T V) Vb R / R S T V Vb) , L2 ((S2 X2) (V2 P2) / S2 P2 X2 V2)
      not: kas > ko / kam / ka @subject-case(NOMINATIVE)
    covering-every-case.2:
      say: L2 lai=no-matter:lai>whoever@no-matter-with(lai_kurš) | S2@opener-first(kurš) kurš=who:kurš>whoever | X2 [ arī=PARTICLE ] | V2 būtu=AUXILIARY+CONDITIONAL projektējis=design-verb+PARTICIPLE | O2 šo=this atjautīgo=ingenious mehānismu=mechanism , | S viņš=he>whoever | M daudz=much | V zināja=know+PAST | O par=about pulksteņiem=clock+PLURAL .
      also:
        - L2 (S2 X2) (V2 O2) , (S (M V O) / O S (M V))
        - L2 S2 O2 X2 V2 , S (M V O)
    covering-every-case.3:
      say: E mums=we+DATIVE | V [ ir=AUXILIARY ] jāsamaksā=must+pay:samaksāt | O rēķins=invoice | M neatkarīgi_no_tā=no-matter:neatkarīgi_no_tā , | L2 vai=whether@whether-or-not-with(vai_…_vai_ne) | S2 rezultāts=result | E2 [ mums=we+DATIVE ] | V2 patīk=like | X2@particle-last(vai_ne) vai=or ne=not .
      also:
        - (E V O / (E O) V) M , L2 ((S2 E2) V2 / E2 V2 S2) X2 / M , L2 ((S2 E2) V2 / E2 V2 S2) X2 , (E V O / (E O) V)
        - (E V O / (E O) V) M , L2 ((S2 E2) V2 / E2 V2 S2) / M , L2 ((S2 E2) V2 / E2 V2 S2) , (E V O / (E O) V) ~X2
        - (E V O / (E O) V) , L2 ((S2 E2) V2 / E2 V2 S2) X2 / L2 ((S2 E2) V2 / E2 V2 S2) X2 , (E V O / (E O) V) ~M
        - (E V O / (E O) V) , V2 E2 S2 X2 / V2 E2 S2 X2 , (E V O / (E O) V) ~M ~L2
      not: vai rezultāts > ja rezultāts / kas rezultāts / lai rezultāts @whether-or-not-with(vai_…_vai_ne)
    covering-every-case.4:
      say: L2 lai=no-matter:lai>wherever@no-matter-with(lai_kur) | P2@opener-first(kur) kur=where>wherever | S2 Mija=mia | X2 [ arī=PARTICLE ] | V2 ietu=go+CONDITIONAL , | S viņa=she | V ņem=take līdzi=with:līdzi | O skiču_bloku=sketchbook un=and dažus=a-few zīmuļus=pencil+PLURAL .
      also:
        - L2 (P2 (S2 X2) / X2 P2 S2) V2 , S V O / L2 (P2 (S X2) / X2 P2 S) V2 , S2 V O / S2 V O , L2 (P2 (S X2) / X2 P2 S) V2 / L2 (P2 X2) V2 S2 , S V O
        - lai kur Mija arī ietu, viņa ņem līdzi dažus zīmuļus un skiču bloku.
        - lai kur Mija arī ietu, viņa līdzi ņem skiču bloku un dažus zīmuļus.
        - S2 , L2 P2 (S X2) V2 , V O
        - L2 (P2 X2) V2 , S2 V O / S2 V O , L2 (P2 X2) V2 / S2 , L2 (P2 X2) V2 , V O ~S
    covering-every-case.5:
      say: L2 lai=no-matter:lai>whichever@no-matter-with(lai_kuru) | O2@opener-first(kuru) kuru=which>whichever maršrutu=itinerary | S2 jūs=you:jūs+POLITE | V2 izvēlētos=choose+CONDITIONAL , | O@topic-first divas=two naktis=night+PLURAL | V pavadīsiet=spend-time+you+FUTURE | P pussalā=peninsula+in .
      also: L2 O2 S2 V2 , (O V P) / (O V P) , L2 O2 S2 V2 / L2 O2 V2 , S2 (O V P) / S2 (O V P) , L2 O2 V2
      not: kuru > kurš / kura / kuram @word-agrees-with(kuru,maršrutu)
    story.1:
      say: S Omars=omar | V apsolīja=promise+PAST | R meitai=daughter+DATIVE , | L2 ka=that-clause | P2 viņas=her ballītē=party+in | V2 spēlēs=play-music+FUTURE | O2 ģitāru=guitar , | L3 lai=no-matter:lai>whatever | S3@opener-first(kas) kas=what>whatever | X3 arī=PARTICLE | V3 notiktu=happen+CONDITIONAL .
      clauses: 2=O 3=under-2
    story.2:
      say: T tajā=that dienā=day+in | S viņš=he | V nevarēja=not+can+PAST | Vb atrast=find | O savu=own:savs>his ģitāru=guitar , | L2 lai=no-matter:lai | M2@opener-first(cik) cik=how:cik cītīgi=hard-adv | V2 meklēja=search+PAST .
    story.3:
      say: L2 vai=whether | E2 tev=you+DATIVE | V2 ir=be>have | S2 instruments=instrument | X2@particle-last(vai_nav) vai=or nav=not+be , | S desmit=ten bērni=child+PLURAL | V gaida=expect | O koncertu=concert .
    story.4:
      say: S viņš=he | V izdalīja=hand-out+PAST | O katlus=pot+PLURAL un=and koka=wooden karotes=spoon+PLURAL , | L2 un=and | S2 spontānais=spontaneous koncerts=concert | V2 guva=get:gūt+PAST>be | O2 fenomenālus=phenomenal panākumus=success .
      clauses: 2=main
    story.5:
      say: S tas=that | V ir=be | C labākais=good+SUPERLATIVE , | S2 kas=RELATIVE | T2 jebkad=ever:jebkad | V2 nācis=come+PARTICIPLE | P2 no=from taviem=your katliem=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - Kāda bija Omara problēma? | Viņš bija pazaudējis ģitāru. | Viņš bija savainojis roku. | Viņš bija aizmirsis dziesmas.
    - Ko bērni darīja ar katliem? | Muzicēja. | Vārīja zupu. | Cēla torni.

hindsight:
  title: Atskatoties
  patterns:
    another-present:
      name: Kā cita pagātne mainītu šodienu
      shape: ja S būtu Vb , S tagad V+tu
      notes: mixed-condition unreal-past-with(būtu) unreal-result-with(-tu)
    deducing-the-past:
      name: Secinājumi par notikušo
      shape:
        - S noteikti ir Vb O
        - S būs Vb
        - iespējams , S V
      notes: past-deduction-with(noteikti) possibility-with(iespējams)
      forms: ir apēdis → būs apēdis
  sentences:
    another-present.1:
      say: L2 ja=if | S2 es=i | T2 vakarnakt=last-night | V2 būtu=AUXILIARY+CONDITIONAL@mixed-condition uzlādējis=charge-battery+PARTICIPLE | O2 telefonu=phone , | S [ mēs=we ] | T tagad=now | V nebūtu=not+be+CONDITIONAL | C apmaldījušies=lost .
      also:
        - L2 (S2 (T2 V2 O2) / T2 S2 V2 O2) , ((S T) V C / S V (T C)) / ((S T) V C / S V T C) , L2 (S2 (T2 V2 O2) / T2 S2 V2 O2)
        - ja es būtu vakarnakt uzlādējis telefonu, mēs tagad nebūtu apmaldījušies.
        - L2 T2 V2 O2 , (S T) V C ~S2
      not: nebūtu > neesam / nebijām / nebūsim @form-needed(CONDITIONAL)
    another-present.2:
      say: L2 ja=if | S2 [ tu=you ] | V2 būtu=AUXILIARY+CONDITIONAL@mixed-condition uzvilkusi=wear:uzvilkt+PARTICIPLE | O2 labākas=good+COMPARATIVE kurpes=shoe+PLURAL , | E [ tev=you+DATIVE ] | T tagad=now | V nebūtu=not+be+CONDITIONAL>not+have | S tulznu=blister+PLURAL+GENITIVE .
      also: L2 S2 V2 O2 , ((E T) (V S) / E V (T S)) / ((E T) V S / E V (T S)) , L2 S2 V2 O2
      not: uzvilkusi > uzvilkt / uzvilki @verb-form-after(būtu,PARTICIPLE) / uzvilcis @form-matches-listener
    another-present.3:
      say: S viņš=he | T šodien=today | V būtu=be+CONDITIONAL@mixed-condition | C galdnieks=carpenter , | L2 ja=if | V2 būtu=AUXILIARY+CONDITIONAL pabeidzis=finish+PARTICIPLE | O2 amata_mācības=apprenticeship .
      also:
        - ((S T) V C / S V (T C)) , L2 V2 O2 / L2 V2 O2 , (S T) V C / L2 S V2 O2 , T V C
        - T V C , L2 S V2 O2
    another-present.4:
      say: L2 ja=if | S2 [ viņi=they ] | V2 nebūtu=not+AUXILIARY+CONDITIONAL@mixed-condition izšķērdējuši=squander+PARTICIPLE | O2 [ savu=own:savs>their ] mantojumu=inheritance , | S augļu_dārzs=orchard | T joprojām=still | V piederētu=belong+CONDITIONAL>own-verb | E viņiem=they+DATIVE .
      also: L2 S2 V2 O2 , (S (E T) V / (E T) V S / E S T V) / (S T V E / S (E T) V / (E T) V S) , L2 S2 V2 O2
      not: piederētu > pieder / piederēja / piederēs @form-needed(CONDITIONAL)
    another-present.5:
      say: X [ vai=QUESTION ] | S Sāra=sara | T šodien=today | V būtu=be+CONDITIONAL@mixed-condition | C ārste=doctor:ārste , | L2 ja=if | S2 [ viņas=her ] vecāki=parent:vecāki+PLURAL | V2 nebūtu=not+AUXILIARY+CONDITIONAL | O2@object-between-verbs tik=so-degree daudz=much | V2b upurējuši=sacrifice-verb+PARTICIPLE ?
      also: X ((S T) V C / S V (T C)) , L2 S2 (V2 (O2 V2b) / O2 V2 V2b) / L2 S2 V2 (O2 V2b) , X (S T) V C
    deducing-the-past.1:
      say: S kāds=someone | X noteikti=must-deduction@past-deduction-with(noteikti) | V [ ir=AUXILIARY ] | Vb apēdis=eat:apēst+PARTICIPLE | O kūku=cake , | L2 jo=because | P2 visur=everywhere | V2 ir=exist | S2@existing-thing-after-verb drupačas=crumb+PLURAL .
      also:
        - ((S X) V Vb O / S V X Vb O / (S X O) V Vb) , L2 (P2 V2 S2 / S2 V2 P2)
        - ((S X) V O Vb / O X V (S Vb)) , L2 (P2 V2 S2 / S2 V2 P2)
      not: apēdis > apēst / apēdu @verb-form-after(ir,PARTICIPLE) / apēduši @verb-agrees
    deducing-the-past.2:
      say: S tavas=your pases=passport+GENITIVE termiņš=date:termiņš>passport | V nevar=not+can@past-deduction-with(nevar_būt) | Vb būt=AUXILIARY beidzies=expire+PARTICIPLE , | L2 jo=because | S2 [ tu=you ] | O2 to=it | V2 atjaunoji=renew+PAST | T2@focus-last tikai=only pagājušajā=last-previous gadā=year+in .
      also: S V Vb , L2 (S2 (O2 V2 T2) / T2 S2 (O2 V2) / O2 S2 V2 T2)
      not: būt > ir / bija / būs @verb-form-after(nevar,INFINITIVE)
    deducing-the-past.3:
      say: X iespējams=possible>may@past-deduction-with(iespējams) , | S [ es=i ] | V nozaudēju=misplace+PAST | O čeku=receipt , | L2 kad=when-link>while | V2 kārtoju=tidy-verb+i+PAST | O2 biroju=office .
      also:
        - (X , S (V O) / S , X , (V O) / X , O S V / O S , X , V) , L2 V2 O2 / L2 V2 O2 , (X , S / S , X ,) V O / L2 S V2 O2 , X , V O
        - X , (V O) , L2 S V2 O2 / X , L2 V2 O2 , S V O
    deducing-the-past.4:
      say: S radiatori=radiator+PLURAL | V ir=be | C auksti=cold , | L2 tātad=so:tātad | S2 apkure=heating | T2 naktī=night+in | V2 būs=AUXILIARY+FUTURE>must-deduction@past-deduction-with(būs) | V2b izslēgusies=stop:izslēgties+PARTICIPLE .
      clauses: 2=main
      also: S V C , L2 (T2 S2 V2 V2b / S2 V2 (V2b T2) / T2 V2 V2b S2)
      not: izslēgusies > izslēgties / izslēdzas @verb-form-after(būs,PARTICIPLE) / izslēdzies @verb-agrees-gender
    deducing-the-past.5:
      say: S alpīnisti=mountaineer+PLURAL , | X iespējams=possible>may@past-deduction-with(iespējams) , | V griezās_atpakaļ=turn-back+PAST | M@focus-last sarežģītā=difficult:sarežģīts reljefa=terrain+GENITIVE dēļ=because-of@postposition-takes-case(dēļ,GENITIVE) .
      also: X , (S (V M) / M S V) / S , X , M V / (M S) , X , V
    story.1:
      say: S Mija=mia | P pie=at savas=own:savs>her studijas=studio+GENITIVE durvīm=door | V atrada=find+PAST | O vijolīšu=violet+PLURAL+GENITIVE pušķi=bouquet , | L2 bet=but | S2 zīmītes=note+GENITIVE | V2 nebija=not+exist+PAST .
      clauses: 2=main
    story.2:
      say: S kāds=some:kāds kautrīgs=timid pielūdzējs=admirer | O tās=they:tās | X noteikti=must-deduction | V ir=AUXILIARY atstājis=leave-behind+PARTICIPLE | R tev=you+DATIVE | L2 un=and | V2 aizbēdzis=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 ja=if | S2 es=i | V2 būtu=AUXILIARY+CONDITIONAL atnākusi=come:atnākt+PARTICIPLE | P2 uz=to darbu=work-noun | T2@focus-last laikus=on-time , | S es=i | V zinātu=know+CONDITIONAL , | C3 kas=who | S3 tas=it | V3 ir=be .
      clauses: 3=O
    story.4:
      say: S viņas=they:viņas | V prātoja=speculate+PAST | T@duration-after-verb visu=all dienu=day , | L2 līdz=until | V2@verb-before-new-subject iebrāzās=rush-in+PAST | S2@new-subject-last Omars=omar , | V3@infinitive-first meklēdams=look-for+PARTICIPLE | O3 savu=own:savs>his dāvanu=gift Sārai=sara+DATIVE .
      clauses: 3=under-2
    story.5:
      say: S es=i | V būšu=AUXILIARY+FUTURE>must-deduction atstājis=leave-behind+PARTICIPLE | O ziedus=flower+PLURAL | P šeit=here , | L2 kad=when-link>while | V2 sēju=tie+i+PAST | O2 kurpju_auklu=shoelace !
  questions:
    - Kam ziedi bija domāti patiesībā? | Sārai. | Mijai. | Nīnai.
    - Kāpēc Omars droši vien bija nolicis ziedus? | Lai sasietu kurpju auklu. | Lai atbildētu uz zvanu. | Lai sameklētu atslēgas.

saying-it-briefly:
  title: Īsi sakot
  patterns:
    act-after-act:
      name: Īsi par vienu darbību pēc otras
      shape: V+is/usi O , S V
      notes: linking-verb-form(izpētījusi) shared-subject verb-agrees-gender
      forms:
        - viņš izpētījis, viņa izpētījusi
        - viņi izpētījuši, viņas izpētījušas
    accompanying-circumstance:
      name: Kas notiek vienlaikus
      shape:
        - S V , V+dams O
        - S V , V+ot O
      notes: accompanying-with(-dams) verb-agrees-gender
      forms:
        - kurnēdams, kurnēdama
        - kurnēdami, kurnēdamas
        - kurnot
  sentences:
    act-after-act.1:
      say: V2@infinitive-first izpētījusi=scrutinize+PARTICIPLE@shared-subject | O2 katru=every līguma=contract+GENITIVE lappusi=page , | S Novākas_kundze=ms-novak | O to=it | T beidzot=finally | V parakstīja=sign+PAST .
      also:
        - (V2 O2) , (S O T V / (S T) (O V)) / S , V2 O2 , (O T V / T (O V)) / S (O T V / T (O V)) , V2 O2
        - izpētījusi līguma katru lappusi, Novākas kundze to beidzot parakstīja.
      not: izpētījusi > izpētījis @verb-agrees-gender / izpētīt / izpētīšana @form-needed(PARTICIPLE)
    act-after-act.2:
      say: V2@infinitive-first uzaugusi=grow-up+PARTICIPLE@shared-subject | P2 Kanādā=canada+in , | S [ es=i ] | V esmu=be | C pieradusi=accustomed | M pie=at>to garām=long , aukstām=cold ziemām=winter+PLURAL .
      also:
        - (V2 P2) , (S V C M / (S M) V C) / S , (V2 P2) , V C M / S V C M , V2 P2
        - uzaugusi Kanādā, es esmu pieradusi pie aukstām, garām ziemām.
        - (V2 P2) , S V M C
    act-after-act.3:
      say: V2@infinitive-first izremontējuši=renovate+PARTICIPLE@shared-subject | O2 virtuvi=kitchen , | S [ mēs=we ] | V palikām=remain+PAST>remain+have | C bez=without>none naudas=money | M jaunām=new mēbelēm=furniture+for .
      also: S , V2 O2 , V C M / O2 V2 , S V C M / S V C M , V2 O2
      not: izremontējuši > izremontējis / izremontējusi @verb-agrees / izremontēt @form-needed(PARTICIPLE)
    act-after-act.4:
      say: V2@infinitive-first savākušas=collect:savākt+PARTICIPLE@shared-subject | O2 pietiekami=enough [ daudz=many ] paraugu=specimen+PLURAL+GENITIVE , | S pētnieces=researcher:pētniece+PLURAL | V atgriezās=return+PAST | P laboratorijā=laboratory+LOCATIVE .
      also:
        - S , V2 O2 , V P / S V P , V2 O2
        - O2 V2 , S V P
      not: savākušas > savākuši @verb-agrees-gender / savākusi @verb-agrees / savākt @form-needed(PARTICIPLE)
    act-after-act.5:
      say: T2@time-before-verb reiz=once:reiz | V2@converb-before-main apkrāpts=cheat-swindle+PASSIVE+PARTICIPLE@shared-subject , | S Toms=tom | T tagad=now | V ir=be | C piesardzīgs=wary | M pret=toward:pret>of neparasti=unusually lētiem=cheap piedāvājumiem=offer-noun+PLURAL .
      also: T2 V2 , ((S T) V C M / S V T C M / (S T M) V C) / S , T2 V2 , ((T V) C M / (T M) V C)
    accompanying-circumstance.1:
      say: S Leo=leo | V skrēja=run+PAST | P pa=along peronu=platform , | P2@place-before-verb vienā=one rokā=hand+in | V2@verb-before-object žņaugdams=clutch+PARTICIPLE@accompanying-with(-dams) | O2 [ savu=own:savs>his ] biļeti=ticket .
      also: S V P , (P2 V2 O2) / (P2 V2 O2) , S V P / S , (P2 V2 O2) , V P
      not: žņaugdams > žņaugdama @verb-agrees-gender / žņaugdami @verb-agrees / žņaugt @form-needed(PARTICIPLE)
    accompanying-circumstance.2:
      say: S [ mēs=we ] | V gaidījām=wait+PAST | O pēdējo=last autobusu=bus | M@long-phrase-last [ ar=with@accompanying-with(ar) ] aukstumā=cold-noun+in sastingušiem=numb:sastindzis pirkstiem=finger+PLURAL+INSTRUMENTAL .
      also: (S M) V O / (S O) V M
    accompanying-circumstance.3:
      say: S abi=both>two sirmie=elderly draugi=friend+PLURAL | V sēdēja=sit+PAST | P dārzā=garden+in , | V2@infinitive-first atcerēdamies=remember+PARTICIPLE>reminisce@accompanying-with(-damies) | O2 [ savu=own:savs>their ] jaunību=youth .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P V S , V2 O2 / S V P , O2 V2
        - (S P) V , V2 O2
      not: atcerēdamies > atcerēdamās @verb-agrees-gender / atcerēties / atceramies @form-needed(PARTICIPLE)
    accompanying-circumstance.4:
      say: E2@doer-before-verb mašīnām=car+PLURAL+DATIVE | V2@clause-before-main taurējot=honk+CONVERB@accompanying-with(-ot) | P2 aiz=behind>outside-of loga=window , | S [ es=i ] | V nevaru=not+can | Vb koncentrēties=concentrate | O darbam=work-noun+DATIVE .
      also:
        - (E2 (V2 P2) / P2 (E2 V2)) , S V Vb O / S V Vb O , (E2 (V2 P2) / P2 (E2 V2))
        - E2 (V2 P2) , S (V O) Vb / S V O Vb , E2 (V2 P2)
    accompanying-circumstance.5:
      say: S pasažieri=passenger+PLURAL | V izkāpa=leave:izkāpt+PAST | P no=from smacīgā=stuffy vilciena=train , | V2@infinitive-first kurnēdami=grumble+PARTICIPLE@accompanying-with(-dami) | O2 par=about ilgo=long:ilgs kavēšanos=delay .
      also: V2 O2 , S V P / S , V2 O2 , V P / (S P) V , V2 O2
      not: kurnēdami > kurnēdams / kurnēdama @verb-agrees / kurnēt @form-needed(PARTICIPLE)
    story.1:
      say: V2@infinitive-first slēdzis=close:slēgt+PARTICIPLE | O2 restorānu=restaurant | T2 uz=to>for nakti=night , | S Toms=tom | V izdzirdēja=hear:izdzirdēt+PAST | O kaut_ko=something | Vb čabam=rustle+PARTICIPLE | P starp=among kastēm=box+PLURAL .
    story.2:
      say: S viņš=he | V lavījās=creep+PAST | P uz=to>toward trokšņa=noise+GENITIVE pusi=side>toward , | E2@doer-before-verb sirdij=heart+DATIVE | V2@clause-after-main dauzoties=pound-beat+CONVERB , | M ar=with pannu=frying-pan rokā=hand+in .
    story.3:
      say: M zagļa=thief+GENITIVE vietā=instead-of | S viņš=he | V atrada=find+PAST | O klaiņojošu=stray kaķēnu=kitten , | S2 kas=RELATIVE | V2 grauza=gnaw+PAST | O2 maizes=bread+GENITIVE gabalu=piece .
      clauses: 2=in-O
    story.4:
      say: V2@infinitive-first apēdis=eat:apēst+PARTICIPLE | O2 Toma=tom+GENITIVE labāko=good+SUPERLATIVE zivi=fish , | S mazais=small viesis=guest | V aizmiga=fall-asleep+PAST | P viņa=his cepurē=hat+in .
    story.5:
      say: T tagad=now | S maziņais=tiny gardēdis=gourmet | P tur=there | V vakariņo=dine | Tb katru=every vakaru=evening | L2 un=and | T2 nekad=never | V2 nav=not+AUXILIARY samaksājis=pay:samaksāt+PARTICIPLE | O2 rēķinu=bill .
      clauses: 2=main
  questions:
    - Kas radīja troksni? | Kaķēns. | Zaglis. | Ezis.
    - Kur viesis aizmiga? | Toma cepurē. | Kastē. | Pannā.

reports:
  title: Ziņojumi
  patterns:
    naming-an-action:
      name: Darbība kā lietvārds
      shape: tilta atjaunošana V O
      notes: action-as-noun-with(-šana) owner-before-thing
      forms:
        - atjaunot tiltu → tilta atjaunošana
        - nojaukt teātri → teātra nojaukšana
    formal-links:
      name: Domu saistīšana lietišķā stilā
      shape:
        - ņemot vērā M , S V
        - M dēļ S V
        - saskaņā ar M S V
      notes: formal-link-with(ņemot_vērā) postposition-takes-case(dēļ,GENITIVE)
  sentences:
    naming-an-action.1:
      say: S vecā=old tilta=bridge+GENITIVE atjaunošana=restoration@action-as-noun-with(-šana) | V aizņems=take-time+FUTURE | T@duration-after-verb vismaz=at-least divus=two gadus=year+PLURAL .
      also: T V S
      not: atjaunošana > atjaunot / atjauno @action-as-noun-with(-šana) / atjaunošanu @subject-case(NOMINATIVE)
    naming-an-action.2:
      say: S teātra=theater+GENITIVE nojaukšana=demolition@action-as-noun-with(-šana) | V izraisīja=provoke+PAST | O vietējo=local iedzīvotāju=resident+PLURAL+GENITIVE sūdzību=complaint+PLURAL+GENITIVE vilni=wave .
      also: O V S
      not: teātra > teātris / teātri / teātrim @form-needed(GENITIVE)
    naming-an-action.3:
      say: S regulāra=regular aprīkojuma=equipment+GENITIVE pārbaude=inspection@action-as-noun-with(pārbaude) | M būtiski=substantially | V mazina=reduce | O avārijas=accident+GENITIVE iespējamību=likelihood .
      also:
        - O M V S / S O (M V)
        - aprīkojuma regulāra pārbaude būtiski mazina avārijas iespējamību.
    naming-an-action.4:
      say: S mūsu=our sadarbība=collaboration ar=with universitāti=university | V noveda=lead-to+PAST | O pie=at>to jaunas=new sugas=species+GENITIVE atklāšanas=discovery@action-as-noun-with(-šana) .
      also: O V S
      not: atklāšanas > atklāt @action-as-noun-with(-šana) / atklāšana / atklāšanu @preposition-takes-case(pie,GENITIVE)
    naming-an-action.5:
      say: S prāmju=ferry+PLURAL+GENITIVE satiksmes=service-transport+GENITIVE apturēšana=suspension@action-as-noun-with(-šana) | O@object-before-verb vairākus=several>a-few ciemus=village+PLURAL | V [ ir=AUXILIARY ] atstājusi=leave-in-state+PARTICIPLE | C pilnīgi=completely izolētus=isolated .
      also:
        - S V (O C) / O S V C
        - prāmju satiksmes apturēšana ir vairākus ciemus atstājusi pilnīgi izolētus.
    formal-links.1:
      say: M ņemot_vērā=in-view-of@formal-link-with(ņemot_vērā) konstrukciju=structural bojājumus=damage+PLURAL , | S bibliotēka=library | V paliks=remain+FUTURE | C slēgta=closed | T@duration-after-verb uz_nenoteiktu_laiku=indefinitely .
      also:
        - (M , S / S , M ,) (V-C T) / S (V-C T) , M
        - M , S V T C / S V T C , M
      not: bojājumus > bojājumi / bojājumiem / bojājumos @preposition-takes-case(ņemot_vērā,ACCUSATIVE)
    formal-links.2:
      say: S [ es=i ] | V rakstu=write | M saistībā_ar=with-regard-to@formal-link-with(saistībā_ar) rēķinu=invoice , | O2 ko=RELATIVE+ACCUSATIVE | S2 [ jūs=you:jūs+POLITE ] | V2 nosūtījāt=send:nosūtīt+PAST | T2 pagājušajā=last-previous nedēļā=week+in .
      clauses: 2=in-M
      also: S V M , O2 (S2 T2) V2
    formal-links.3:
      say: M tehniskas=technical kļūmes=malfunction+GENITIVE dēļ=owing-to@formal-link-with(dēļ) | E [ mums=we+DATIVE ] | V nācās=must:nākties+PAST | Vb atlikt=postpone | O jūsu=your:jūsu+POLITE vizīti=appointment .
      also: (M E) V (Vb O) / (E V (Vb O) / O E V Vb) M / (M O) E V Vb / E V M Vb O
      not: kļūmes > kļūme / kļūmi / kļūmei @postposition-takes-case(dēļ,GENITIVE)
    formal-links.4:
      say: M saskaņā_ar=in-accordance-with@formal-link-with(saskaņā_ar) jaunajiem=new noteikumiem=rule+PLURAL | E visiem=all pretendentiem=applicant+PLURAL+DATIVE | V [ ir=AUXILIARY ] jāatbilst=must+meet-satisfy | O vienādiem=same:vienāds kritērijiem=criterion+PLURAL+DATIVE .
      also: E M V O / E V O M
    formal-links.5:
      say: M izmaksu=cost-noun+GENITIVE ziņā=in-terms-of@formal-link-with(ziņā) | S atšķirība=difference | Mb starp=between abiem=both>two variantiem=option+PLURAL | V ir=be | C niecīga=negligible .
      also: (M S Mb) V C / S Mb V C M / (M Mb) V C S
      not: izmaksu > izmaksas / izmaksām / izmaksās @postposition-takes-case(ziņā,GENITIVE)
    story.1:
      say: S Nīnas=nina+GENITIVE ziņojums=report | V parādīja=show+PAST , | L2 ka=that-clause | S2 savvaļas=wild augāja=vegetation+GENITIVE iznīcināšana=removal | V2 ir=be | C2 kaitīga=detrimental | M2 pilsētas=town+GENITIVE bitēm=bee+PLURAL+DATIVE .
      clauses: 2=O
    story.2:
      say: M ņemot_vērā=in-view-of šos=this+PLURAL rezultātus=result+PLURAL , | V iesaku=recommend+i | Vb izveidot=create | O pļavu=meadow , | P2 kur=where-link | V2 varētu=can+CONDITIONAL | V2b plaukt=flourish | S2@new-subject-last savvaļas_puķes=wildflower+PLURAL .
      clauses: 2=in-O
    story.3:
      say: M finansiālu=financial ierobežojumu=constraint+PLURAL+GENITIVE dēļ=owing-to | S pilsēta=town | V varēja=can+PAST | Vb piedāvāt=offer | O tikai=only balvu=prize par=for:par dārzu=garden , | P2 kurā=where-link:kurā | V2 ir=exist | S2@existing-thing-after-verb visvairāk=most bišu=bee+PLURAL+GENITIVE .
      clauses: 2=in-O
    story.4:
      say: T pēc=after metodiskas=methodical četrdesmit=forty dārzu=garden+PLURAL+GENITIVE pārbaudes=inspection | S tiesneši=judge-contest+PLURAL | V paziņoja=announce+PAST | O savu=own:savs>their lēmumu=decision .
    story.5:
      say: C@topic-first uzvarētājs=winner | V bija=be+PAST | S@new-subject-last Omars=omar , | S2 kurš=RELATIVE | T2 kopš=since aprīļa=april | X2 vienkārši=simply | V2 bija=AUXILIARY+PAST aizmirsis=forget+PARTICIPLE | V2b nopļaut=cut:nopļaut | O2 zāli=grass .
      clauses: 2=in-S
  questions:
    - Kāpēc pilsēta neizveidoja pļavu? | Tai trūka naudas. | Tai trūka zemes. | Tā apšaubīja ziņojumu.
    - Kāpēc Omars uzvarēja? | Viņš nebija nopļāvis zāli. | Viņš bija iestādījis rozes. | Viņš bija nopircis bites.

careful-claims:
  title: Piesardzīgi apgalvojumi
  patterns:
    tendencies-and-appearances:
      name: Tendences un iespaidi
      shape:
        - S mēdz Vb
        - šķiet , ka S V
      notes: tendency-with(mēgt) seeming-with(šķiet)
    partial-denial:
      name: Daļējs noliegums
      shape:
        - S ne vienmēr V C
        - nav tā , ka S V+tu
      notes: partial-denial-with(ne_vienmēr) partial-denial-with(nav_tā)
  sentences:
    tendencies-and-appearances.1:
      say: S cilvēki=people ar=with sēdošu=sedentary darbu=job | V mēdz=tend@tendency-with(mēgt) | Vb ciest=suffer | O no=from muguras=back-body+GENITIVE sāpēm=pain un=and noguruma=fatigue .
      also:
        - O V Vb S
        - cilvēki ar sēdošu darbu mēdz ciest no noguruma un muguras sāpēm.
      not: ciest > cieš / cieta / ciešot @verb-form-after(mēgt,INFINITIVE)
    tendencies-and-appearances.2:
      say: V šķiet=seem@seeming-with(šķiet) , | L2 [ ka=that-clause ] | S2 jaunās=new zāles=medicine | V2 remdē=alleviate | O2 sāpes=pain , | V3@infinitive-first neizraisot=not+cause+CONVERB>without+cause | O3 nopietnas=serious blakusparādības=side-effect+PLURAL .
      clauses: 2=S 3=under-2
      also: S2 , V , V2 O2 , V3 O3 / V , L2 S2 O2 V2 , V3 O3 / V , L2 S2 , V3 O3 , V2 O2
    tendencies-and-appearances.3:
      say: S [ es=i ] | V mēdzu=tend@tendency-with(mēgt) | Vb uzticēties=trust | O [ savai=own:savs>my ] intuīcijai=intuition+DATIVE , | L2 kad=when-link | E2 [ man=i+DATIVE ] | V2 jāizlemj=must+decide | M2@focus-last ātri=quickly .
      also:
        - S V Vb O , L2 E2 M2 V2 / L2 E2 (V2 M2) , S V Vb O
        - S (V O) Vb , L2 E2 (V2 M2) / L2 M2 E2 V2 , S V Vb O
      not: uzticēties > uzticos / uzticas / uzticoties @verb-form-after(mēgt,INFINITIVE)
    tendencies-and-appearances.4:
      say: P šajā=this gleznā=painting+in , | X šķiet=seem@seeming-with(šķiet) , | V@verb-before-new-subject [ ir=AUXILIARY ] attēlota=portray+PASSIVE | S@new-subject-last zemnieku=peasant+PLURAL+GENITIVE ģimene=family , | S2 kas=RELATIVE | V2 atgriežas=return | P2 no=from lauka=field .
      clauses: 2=in-S
      also: X , P V S , S2 V2 P2
    tendencies-and-appearances.5:
      say: S studenti=student+PLURAL | T biežāk=often+COMPARATIVE>more+likely | V mēdz=tend>likely@tendency-with(mēgt) | Vb aizsapņoties=daydream , | L2 kad=when-link | S2 nodarbības=lesson:nodarbība+PLURAL | V2 ir=be | C2 garas=long un=and vienmuļas=monotonous .
      also:
        - (S V (T Vb) / T S V Vb) , L2 S2 V2 C2 / L2 S2 V2 C2 , S (T V Vb / V (T Vb))
        - studenti biežāk mēdz aizsapņoties, kad nodarbības ir vienmuļas un garas.
        - kad nodarbības ir vienmuļas un garas, studenti biežāk mēdz aizsapņoties.
      not: mēdz > mēgt / mēdzu / mēdzam @verb-agrees
    partial-denial.1:
      say: S dārgi=expensive materiāli=material+PLURAL | T ne=not@partial-denial-with(ne_vienmēr) vienmēr=always>necessarily | V ir=be | C izturīgāki=durable+COMPARATIVE | M par=than:par lētiem=cheap .
      also:
        - T S V C M
        - S T V M C
      not: ne vienmēr > nē vienmēr / vienmēr ne / ne nekad @fixed-expression(ne_vienmēr)
    partial-denial.2:
      say: V nav=not+be@partial-denial-with(nav_tā) | C tā=thus , | L2 ka=that-clause | S2 es=i | V2 būtu=be+CONDITIONAL | C2 ciniska=cynical ; | E3 man=i+DATIVE | X3 vienkārši=simply | V3 vajag=need | O3@thing-after-experiencer ticamus=credible pierādījumus=evidence .
      clauses: 2=S 3=main
      also: (V C) , L2 S2 V2 C2 ; (E3 X3) V3 O3 / V C , L2 S2 V2 C2 ; E3 V3 X3 O3
    partial-denial.3:
      say: S ne=not@partial-denial-with(ne_viss) viss=everything , | O2 ko=RELATIVE+ACCUSATIVE | S2 uzņēmums=company | V2 var=can | M2@detail-between-verbs likumīgi=legally | V2b darīt=do , | V ir=be | C ētisks=ethical .
      clauses: 2=in-S
      also:
        - S , O2 (S2 M2 V2 V2b / S2 V2 V2b M2 / M2 V2 V2b S2) , V C
        - C V S , O2 S2 (V2 M2) V2b
      not: ne viss > nē viss / viss ne / nekas viss @fixed-expression(ne_viss)
    partial-denial.4:
      say: S [ mēs=we ] | V neesam=not+be | M pilnīgi=entirely@partial-denial-with(neesam_pilnīgi) | C pārliecināti=convinced , | L2 ka=that-clause | S2 priekšrocības=advantage+PLURAL | V2 atsver=outweigh | O2 trūkumus=drawback+PLURAL .
      clauses: 2=O
      also: (S M-C) V , L2 S2 V2 O2 / S V M C , L2 (S2 O2 V2 / O2 V2 S2)
    partial-denial.5:
      say: S zinošākie=knowledgeable+SUPERLATIVE eksperti=expert+PLURAL | T ne=not@partial-denial-with(ne_vienmēr) vienmēr=always | V ir=be | C labākie=good+SUPERLATIVE skolotāji=teacher+PLURAL .
      also:
        - T S V C
        - C T V S
      not: ir > būt / esam / esat @verb-agrees
    story.1:
      say: M bažu=qualm+GENITIVE>apprehensive pilns=full>feel , | S Leo=leo | V lūdza=ask-request+PAST | R@receiver-after-verb Sārai=sara+DATIVE | O@object-after-verb atklātu=candid viedokli=opinion par=about sava=own:savs>his romāna=novel+GENITIVE pirmo=first nodaļu=chapter .
    story.2:
      say: V nav=not+be | C tā=thus , | L2 ka=that-clause | S2 nodaļa=chapter | V2 būtu=be+CONDITIONAL | C2 slikta=bad , | L3 bet=but | S3 tava=your varone=heroine | V3 mēdz=tend | V3b būt=be | C3 šausmīgi=terribly sarkastiska=sarcastic .
      clauses: 2=S 3=main
    story.3:
      say: S tas=that | X ne=not vienmēr=always>necessarily | V ir=be | C trūkums=flaw , | L2 jo=because | S2 viņa=she | T2 katru=every dienu=day | X2@particle-before-focus(arī) arī=also | V2 glābj=save | O2 dzīvības=life:dzīvība+PLURAL .
    story.4:
      say: S Sāra=sara | V turpināja=continue+PAST | Vb lasīt=read | L2 un=and | V2 atklāja=discover+PAST , | L3 ka=that-clause | E3 varonei=heroine+DATIVE | V3 ir=be>have | S3 aizmāršīgs=forgetful vīrs=husband ar=with ģitāru=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X labi_padomājot=on-reflection , | S viņa=she | V šķiet=seem | C ļoti=very vērīga=perceptive sieviete=woman ar=with milzīgu=immense pacietību=patience .
  questions:
    - Ko Sāra sākumā kritizē? | Varones sarkasmu. | Lēno sižetu. | Garos aprakstus.
    - Kāpēc Sāra maina domas? | Viņa atpazīst sevi. | Leo pārraksta nodaļu. | Omars uzslavē grāmatu.

negotiating:
  title: Vienošanās
  patterns:
    setting-terms:
      name: Nosacījumu izvirzīšana
      shape:
        - S V O ar nosacījumu , ka S V
        - S V O , ja vien S V
      notes: provided-with(ar_nosacījumu) provided-with(ja_vien)
    taking-precautions:
      name: Nodrošināšanās pret nepatikšanām
      shape:
        - S V O gadījumam , ja S V
        - E jā+V , citādi S V
      notes: in-case-with(gadījumam) otherwise-with(citādi)
  sentences:
    setting-terms.1:
      say: S [ mēs=we ] | V parakstīsim=sign+FUTURE | O līgumu=contract | L2 ar_nosacījumu=on-condition-that@provided-with(ar_nosacījumu) , ka=that-clause | S2 [ jūs=you:jūs+POLITE ] | V2 salabosiet=repair+FUTURE | O2 santehniku=plumbing .
      also: (S (V O) / O S V) L2 S2 (V2 O2) / L2 S2 V2 O2 , S (V O)
      not: ka > kas / ko / vai @fixed-pair(ar_nosacījumu,ka)
    setting-terms.2:
      say: S [ es=i ] | V samainīšos=swap+FUTURE | M ar=with tevi=you | O maiņām=shift+PLURAL+INSTRUMENTAL , | L2 ja_vien=provided-that@provided-with(ja_vien) | S2 [ tu=you ] | T2 iepriekš=beforehand | V2 pateiksi=tell+FUTURE | R2 vadītājai=manager:vadītāja+DATIVE .
      also: S (V M O) , L2 (S2 (T2 V2 R2) / T2 S2 V2 R2) / L2 S2 (T2 V2 R2) , S (V M O)
    setting-terms.3:
      say: S apmeklētāji=visitor+PLURAL | V drīkst=may-allowed | Vb ieiet=enter | P laboratorijā=laboratory+LOCATIVE | L2 ar_nosacījumu=on-condition-that@provided-with(ar_nosacījumu) , ka=that-clause | S2 [ viņi=they ] | V2 ievēro=comply | O2 drošības=safety+GENITIVE noteikumus=rule+PLURAL .
      also:
        - (S P) V Vb L2 S2 V2 O2 / L2 S2 V2 O2 , S V Vb P
        - S V P Vb L2 S2 V2 O2
      not: ievēro > ievērot / ievēroju / ievērojam @verb-agrees
    setting-terms.4:
      say: S viņa=she | V novēlēja=bequeath+PAST | O [ savu=own:savs>her ] māju=house | R pilsētai=town+DATIVE | L2 ar_nosacījumu=on-condition-that@provided-with(ar_nosacījumu) , ka=that-clause | S2 tā=it | V2 kļūs=become+FUTURE | C2 par=as:par bibliotēku=library .
      also: (S (V O R) / O S V R) L2 S2 V2 C2 / L2 S2 V2 C2 , S V (O R)
      not: kļūs > kļuva @tense-matches-time / kļūt / kļūšu @verb-agrees
    setting-terms.5:
      say: S banka=bank | V finansēs=finance-verb+FUTURE | O projektu=project , | L2 ja_vien=provided-that@provided-with(ja_vien) | O2 to=it | V2@verb-before-new-subject uzraudzīs=oversee+FUTURE | S2@new-subject-last pieredzējis=experienced inženieris=engineer .
      also: (S (V O) / O S V) , L2 (O2 V2 S2 / S2 (O2 V2)) / L2 (O2 V2 S2 / S2 O2 V2) , S V O / L2 (O V2 S2 / S2 V2 O) , S (O2 V)
    taking-precautions.1:
      say: V paturiet=keep+IMPERATIVE | O līguma=agreement+GENITIVE eksemplāru=copy | L2 gadījumam=case+DATIVE>in-case@in-case-with(gadījumam) , ja=if>in-case | S2 darbuzņēmējs=contractor | V2 pārdomā=change-mind .
      also: L2 S2 V2 , V O / O V L2 S2 V2
      not: gadījumam > gadījums / gadījumu / gadījuma @form-needed(DATIVE)
    taking-precautions.2:
      say: E mums=we+DATIVE | T šodien=today | V [ ir=AUXILIARY ] jāapstiprina=must+confirm | O rezervācija=booking , | L2 citādi=otherwise@otherwise-with(citādi) | S2 [ mēs=we ] | V2 zaudēsim=forfeit+FUTURE | O2 [ savu=own:savs>our ] iemaksu=deposit .
      clauses: 2=main
      also:
        - (E (T V O) / T E V O / O E (V T)) , L2 S2 (V2 O2)
        - (E T O) V , L2 S2 (V2 O2)
      not: citādi > cits / citāds / citur @otherwise-with(citādi)
    taking-precautions.3:
      say: S [ es=i ] | V atnesu=bring+PAST | O dažus=a-few paraugus=sample+PLURAL | L2 gadījumam=case+DATIVE>in-case@in-case-with(gadījumam) , ja=if>in-case | S2 klienti=client+PLURAL | V2 gribēs=want+FUTURE | V2b salīdzināt=compare | O2 krāsas=color+PLURAL .
      also: L2 S2 V2 (V2b O2) , S V O / S V O L2 S2 V2 O2 V2b
    taking-precautions.4:
      say: P šajā=this tirgū=market+in | E [ tev=you+DATIVE ] | V [ ir=AUXILIARY ] jākaulējas=must+haggle , | L2 citādi=otherwise@otherwise-with(citādi) | S2 [ tu=you ] | V2 maksāsi=pay+FUTURE | M2 divreiz=twice vairāk=more>much .
      clauses: 2=main
      also:
        - E (P V) , L2 S2 V2 M2
        - (P E) V , L2 S2 M2 V2
      not: maksāsi > maksāji @tense-matches-time / maksāt / maksāšu @verb-agrees
    taking-precautions.5:
      say: X [ lūdzu=please ] , | M@manner-before-verb skaidri=clearly | V formulējiet=formulate+IMPERATIVE | O [ savas=own:savs>your ] prasības=requirement+PLURAL , | L2 citādi=otherwise@otherwise-with(citādi) | T2 jau=already no=from sākuma=outset | V2 būs=exist+FUTURE | S2@existing-thing-after-verb pārpratumi=misunderstanding+PLURAL .
      clauses: 2=main
      also: (X , (M V O) / V , X , (O M) / (M V O / V O M) , X) , L2 (T2 V2 S2 / (V2 S2) T2)
    story.1:
      say: S Mija=mia | V gribēja=want+PAST | Vb noīrēt=rent-verb | O Silvas_kunga=mr-silva+GENITIVE tukšo=empty darbnīcu=workshop , | L2 bet=but | V2 baidījās=fear-verb+PAST , | L3 ka=that-clause | S3 cena=price | V3 būs=be+FUTURE | C3 pārmērīga=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S viņa=she | V sagatavoja=prepare+PAST | O izsmalcinātu=elaborate runu=speech | L2 gadījumam=case+DATIVE>in-case , ja=if>in-case | M2@manner-before-verb ar=with viņu=he | V2 būtu=AUXILIARY+CONDITIONAL jākaulējas=must+haggle .
    story.3:
      say: S jūs=you:jūs+POLITE | O to=it | V drīkstat=may-allowed | Vb izmantot=use | M par_velti=for-free | L2 ar_nosacījumu=on-condition-that , ka=that-clause | T2 svētdienās=sunday+PLURAL+LOCATIVE | V2 dzersiet=drink+you+FUTURE | M2 ar=with mani=i | O2 tēju=tea .
    story.4:
      say: E jums=you:jūs+POLITE+DATIVE | V jāļauj=must+let | R man=i+DATIVE | Vb atnest=bring | O@object-after-verb kūku=cake , | L2 citādi=otherwise | S2 es=i | V2 nevaru=not+can | V2b pieņemt=accept | O2 jūsu=your:jūsu+POLITE piedāvājumu=offer-noun .
      clauses: 2=main
    story.5:
      say: S viņu=their svētdienas=sunday+GENITIVE tēja=tea | V kļuva=become+PAST | C par=as:par vienīgo=only-adj tikšanos=appointment:tikšanās , | O2 ko=RELATIVE+ACCUSATIVE | S2 Mija=mia | T2 nekad=never | V2 nenokavēja=not+miss+PAST>late+be .
      clauses: 2=in-C
  questions:
    - Ko Silvas kungs grib pretī? | Sabiedrību svētdienās. | Palīdzību dārzā. | Nelielu īres maksu.
    - Uz ko Mija uzstāj? | Uz to, ka atnesīs kūku. | Uz to, ka nokrāsos sienas. | Uz to, ka jāparaksta līgums.

drama:
  title: Drāma
  patterns:
    instant-succession:
      name: Viens notikums tūlīt pēc otra
      shape:
        - tikko S bija Vb , S V
        - S tik tikko bija Vb , kad S V
      notes: as-soon-as-with(tikko) earlier-past-with(bija)
    not-until-then:
      name: Tikai tad un ne agrāk
      shape:
        - tikai tad , kad S V , S V
        - tikai pēc T S V
      notes: only-after-with(tikai_tad) emphasis-first
  sentences:
    instant-succession.1:
      say: L2 tikko=no-sooner@as-soon-as-with(tikko) | S2 [ mēs=we ] | V2 bijām=AUXILIARY+PAST iekāpuši=climb:iekāpt+PARTICIPLE | P2 kanoe=canoe [ laivā=boat+in ] , | S tā=it | V sāka=begin+PAST | Vb grimt=sink-verb .
      also:
        - L2 S2 P2 V2 , S V Vb
        - S V Vb , L2 S2 V2 P2
      not: iekāpuši > iekāpt / iekāpa @verb-form-after(bijām,PARTICIPLE) / iekāpis @verb-agrees
    instant-succession.2:
      say: L2 tikko=no-sooner@as-soon-as-with(tikko) | S2 vētra=storm | V2 sasniedza=reach+PAST | O2 pilsētu=town , | S gaismas=light-lamp+PLURAL | V sāka=begin+PAST | Vb mirgot=flicker .
      also: L2 (S2 V2 O2 / O2 V2 S2) , (S V-Vb) / (S V-Vb) , L2 (S2 V2 O2 / O2 V2 S2)
      not: sasniedza > sasniegs @tense-matches-time / sasniegt / sasniedzu @verb-agrees
    instant-succession.3:
      say: S [ es=i ] | X tik_tikko=barely>hardly@as-soon-as-with(tik_tikko_…_kad) | V biju=AUXILIARY+PAST | Vb atvēris=open+PARTICIPLE | O vārtus=gate , | L2 kad=when-link | O2 man=i+DATIVE | V2@verb-before-new-subject uzbruka=attack+PAST | S2@new-subject-last nikna=ferocious zoss=goose .
      also:
        - (S (X V) / X S V) Vb O , L2 (O2 V2 S2 / S2 (O2 V2))
        - S X (V O) Vb , L2 (O2 V2 S2 / S2 (O2 V2))
      not: kad > nekā / kas / lai @fixed-pair(tik_tikko,kad)
    instant-succession.4:
      say: L2 tikko=no-sooner@as-soon-as-with(tikko) | S2 viņi=they | V2 bija=AUXILIARY+PAST nopirkuši=buy:nopirkt+PARTICIPLE | O2 akcijas=share-stock+PLURAL , | S cena=price | V strauji_kritās=plummet+PAST .
      also: S V , L2 S2 (V2 O2) / L2 S2 (V2 O2) , (S V)
    instant-succession.5:
      say: S Toms=tom | X tik_tikko=barely@as-soon-as-with(tik_tikko_…_kad) | V bija=AUXILIARY+PAST | Vb nolicis=put+PARTICIPLE | O zivi=fish | P uz=on galda=table , | L2 kad=when-link | O2 tai=it+DATIVE | V2@verb-before-new-subject uzklupa=pounce+PAST | S2@new-subject-last kaķis=cat .
      also:
        - (S (X V) / X S V) Vb (O P) , L2 (O2 V2 S2 / S2 (O2 V2))
        - S (X V) (O Vb P) , L2 (O2 V2 S2 / S2 (O2 V2))
    not-until-then.1:
      say: T@emphasis-first tikai=only@only-after-with(tikai_pēc_tam) [ pēc_tam=after:pēc_tam ] , | L2 kad=when-link | V2 biju=AUXILIARY+i+PAST samaksājis=pay:samaksāt+PARTICIPLE , | S [ es=i ] | V sapratu=realize+PAST , | C3 cik=how:cik naivs=naive | V3@verb-after-opener biju=be+i+PAST [ bijis=be+PARTICIPLE ] .
      clauses: 3=O
      also: (S V , C3 V3 , / C3 V3 , S V) T , L2 V2 / T , L2 S V2 , V , C3 V3 / T , L2 V2 , V , C3 S V3
    not-until-then.2:
      say: T@emphasis-first tikai=only@only-after-with(tikai_tad) [ tad=then ] , | L2 kad=when-link>until | S2 migla=fog | V2 izklīda=clear-disperse+PAST , | S [ mēs=we ] | V ieraudzījām=see:ieraudzīt+PAST | O pils=castle+GENITIVE siluetu=silhouette .
      also: (S V O / (S O) V) T , L2 (S2 V2) / T , L2 V2 S2 , S V O
      not: kad > kas / ka / lai @fixed-pair(tad,kad)
    not-until-then.3:
      say: T@emphasis-first tikai=only@only-after-with(tikai_pēc) pēc=after ilgas=long:ilgs izmeklēšanas=investigation | S direktors=director | V atzinās=admit:atzīties+PAST | O kukuļu=bribe+PLURAL+GENITIVE ņemšanā=take+VERBAL_NOUN+LOCATIVE .
      also: (S V O / (S O) V) T / S T V O
      not: izmeklēšanas > izmeklēšana / izmeklēšanu / izmeklēšanai @preposition-takes-case(pēc,GENITIVE)
    not-until-then.4:
      say: S šīs=this+PLURAL sēklas=seed+PLURAL | V nedīgs=not+sprout+FUTURE , | L2 kamēr=while>until@until-with(kamēr_…_ne-) | S2 augsne=soil | V2 nebūs=not+be+FUTURE | C2 pietiekami=enough silta=warm .
      also:
        - L2 S2 V2 C2 , S V / S V , L2 V2 C2 S2
        - S , L2 S2 V2 C2 , V
      not: nebūs > nebija @tense-matches-time / nebūt / nebūšu @verb-agrees
    not-until-then.5:
      say: T@emphasis-first tikai=only@only-after-with(tikai_tad) [ tad=then ] , | L2 kad=when-link | V2 sasniegsiet=reach+you-plural+FUTURE | O2 virsotni=summit , | S [ jūs=you-plural ] | V redzēsiet=see+FUTURE | O visu=whole panorāmu=panorama .
      also: (S V O / (S O) V) T , L2 V2 O2 / T , L2 S V2 O2 , V O / (V O) T , L2 S V2 O2
    story.1:
      say: L2 tikko=no-sooner | S2 Leo=leo | V2 bija=AUXILIARY+PAST sasniedzis=reach+PARTICIPLE | O2 tiltu=bridge , | S viņš=he | P upē=river+in | V ieraudzīja=see:ieraudzīt+PAST | O mazu=small roku=hand .
    story.2:
      say: S viņš=he | M instinktīvi=instinctively | V metās=plunge+PAST | P ledainajā=icy ūdenī=water+in | L2 un=and | M2@manner-before-verb sīvi=fiercely | V2 cīnījās=fight+PAST | O2 pret=against straumi=current-water .
      clauses: 2=main
    story.3:
      say: T@emphasis-first tikai=only pēc_tam=after:pēc_tam , | L2 kad=when-link | V2 bija=AUXILIARY+PAST atpeldējis=swim:atpeldēt+PARTICIPLE | P2 atpakaļ=back , | S viņš=he | V pamanīja=notice+PAST , | L3 ka=that-clause | V3 ir=AUXILIARY izglābis=rescue+PARTICIPLE | O3 lielu=large lelli=doll .
      clauses: 3=O
    story.4:
      say: S situācija=situation | V šķita=seem+PAST | C smieklīga=ludicrous , | L2 līdz=until | P2 pie=at>toward viņa=he | M2 raudādama=cry+PARTICIPLE>tear | V2@verb-before-new-subject pieskrēja=run:pieskriet+PAST | S2@new-subject-last Sāras=sara+GENITIVE mazā=small meita=daughter .
    story.5:
      say: S viņa=she | O šo=this>that lelli=doll | V meklēja=search+PAST | T@duration-after-verb visu=all dienu=day , | L2 tāpēc=so | S2 tu=you | T2 tagad=now | V2 esi=be | C2 viņas=her varonis=hero .
      clauses: 2=main
  questions:
    - Ko Leo izvilka no upes? | Lelli. | Bērnu. | Suni.
    - Kuru šī glābšana iepriecināja visvairāk? | Sāras meitu. | Toma jaunāko māsu. | Mijas priekšnieci.

likeness:
  title: Līdzība
  patterns:
    imagined-likeness:
      name: Salīdzinājums ar iedomāto
      shape: S V tā , it kā S V+tu
      notes: as-if-with(it_kā) verb-form-after(it_kā,CONDITIONAL)
    drawing-a-parallel:
      name: Paralēles vilkšana
      shape: tāpat kā S V O , tā S V O
      notes: just-as-with(tāpat_kā) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S viņš=he | V runā=speak>talk | M ar=with [ saviem=own:savs>his ] kolēģiem=colleague+PLURAL | X@focus-last [ tā=thus ] , | L2 it_kā=as-if@as-if-with(it_kā) | S2 tie=they:tie | V2 būtu=be+CONDITIONAL | C2 viņa=his padotie=subordinate+PLURAL .
      also:
        - (S M) V X , L2 S2 V2 C2
        - S (X V) M , L2 S2 V2 C2
      not: būtu > būt / būs / bija @verb-form-after(it_kā,CONDITIONAL)
    imagined-likeness.2:
      say: S viņa=she | M pašapmierināti=smugly | V pasmaidīja=smile+PAST , | L2 it_kā=as-if@as-if-with(it_kā) | V2 būtu=AUXILIARY+CONDITIONAL zinājusi=know+PARTICIPLE | O2 atbildi=answer-noun | T2@focus-last [ jau=already ] no=from sākuma=beginning .
      also:
        - S (M V) , L2 (V2 O2 T2)
        - viņa pašapmierināti pasmaidīja, it kā būtu atbildi zinājusi jau no sākuma.
        - viņa pašapmierināti pasmaidīja, it kā būtu jau no sākuma zinājusi atbildi.
    imagined-likeness.3:
      say: M kāpēc=why | S [ tu=you ] | V skaties=look | O uz=to>at mani=i | X@focus-last [ tā=thus ] , | L2 it_kā=as-if@as-if-with(it_kā) | S2 [ es=i ] | V2 būtu=AUXILIARY+CONDITIONAL pateicis=say:pateikt+PARTICIPLE | O2 kaut_ko=something netaktisku=insensitive ?
      also:
        - M S (V O X) , L2 S2 V2 O2
        - kāpēc tu skaties uz mani tā, it kā es būtu kaut ko netaktisku pateicis?
        - kāpēc tu uz mani skaties tā, it kā es būtu kaut ko netaktisku pateicis?
      not: pateicis > pateikt / pateicu @verb-form-after(būtu,PARTICIPLE) / pateikusi @form-matches-speaker
    imagined-likeness.4:
      say: S vecā=old veļasmašīna=washing-machine | V dārd=rumble | X@focus-last [ tā=thus ] , | L2 it_kā=as-if@as-if-with(it_kā) | P2 caur=through virtuvi=kitchen | V2@verb-before-new-subject brauktu=go:braukt+CONDITIONAL>pass | S2@new-subject-last vilciens=train .
      also: S (V X) , L2 (P2 V2 S2 / S2 (V2 P2))
    imagined-likeness.5:
      say: S [ mēs=we ] | V izmantojam=use | O ūdeni=water | X@focus-last [ tā=thus ] , | L2 it_kā=as-if@as-if-with(it_kā) | S2 [ mūsu=our ] planētas=planet+GENITIVE resursi=resource+PLURAL | V2 būtu=be+CONDITIONAL | C2 neizsmeļami=limitless .
      also: (S O) V X , L2 S2 V2 C2
      not: būtu > būt / būdami / bija @verb-form-after(it_kā,CONDITIONAL)
    drawing-a-parallel.1:
      say: L2 tāpat_kā=just-as@just-as-with(tāpat_kā) | E2 skrējējam=runner+DATIVE | V2 vajag=need | O2@thing-after-experiencer izturību=stamina , | L@correlative-opens-main(tā) [ tā=thus ] | E rakstniekam=writer+DATIVE | V [ vajag=need ] | O@thing-after-experiencer pacietību=patience .
      also: E V2 O , L2 E2 V O2
      not: rakstniekam > rakstnieks / rakstnieku / rakstnieka @experiencer-case(DATIVE)
    drawing-a-parallel.2:
      say: L2 tāpat_kā=just-as@just-as-with(tāpat_kā) | S2 dziesma=song | V2 var=can | V2b raisīt=evoke | O2 atmiņas=memory-recollection , | O to=it>thus@stand-in-word(to) | V@verb-before-new-subject var=can | S@new-subject-last arī=also pazīstama=familiar smarža=smell-noun .
      also:
        - L2 S2 V2 V2b O2 , S O V / L2 O2 V2 V2b S2 , O V S
        - L2 S2 , S V2 V2b O2 / S V2 V2b O2 L2 S2 ~O ~V
        - tāpat kā dziesma var raisīt atmiņas, pazīstama smarža arī to var.
        - S V2 V2b O2 , L2 O V S2
    drawing-a-parallel.3:
      say: L2 tāpat_kā=just-as@just-as-with(tāpat_kā) | S2 parazīti=parasite+PLURAL | V2 vājina=weaken | O2 koku=tree , | L@correlative-opens-main(tā) [ tā=thus ] | S viltus=deceit | V [ vājina=weaken ] | O draudzību=friendship .
      also: S V2 O , L2 S2 V O2
      not: tāpat_kā > tāpat_nekā / tāpat_ka / tāds_kā @fixed-expression(tāpat_kā)
    drawing-a-parallel.4:
      say: L2 tāpat_kā=just-as@just-as-with(tāpat_kā) | S2 es=i | V2 mācījos=learn+PAST | O2 no=from [ savas=own:savs>my ] priekšgājējas=predecessor:priekšgājēja , | L@correlative-opens-main(tā) [ tā=thus ] | S jūs=you:jūs+POLITE | V mācīsieties=learn+FUTURE | O no=from manis=i .
      also:
        - S V O , L2 S2 V2 O2
        - L2 S2 (V2 O2) , L S O V
    drawing-a-parallel.5:
      say: S bērni=child+PLURAL | V meklē=look-for>rely | O mierinājumu=reassurance | P pie=at vecākiem=parent:vecāki+PLURAL , | L2 tāpat_kā=just-as@just-as-with(tāpat_kā) | S2 augi=plant+PLURAL | V2 meklē=look-for>rely | O2 gaismu=light .
      also:
        - S (V O P) , L2 S2 V2 O2 / L2 S2 V O2 , S (V2 O P)
        - S (V O P) , L2 S2 – O2 ~V2
      not: tāpat_kā > tāpat_nekā / tāpat_ka / tāds_kā @fixed-expression(tāpat_kā)
    story.1:
      say: S Toma=tom+GENITIVE jaunā=new mācekle=apprentice:mācekle | V vērās=stare+PAST | O savā=own:savs>her piededzinātajā=burn+PARTICIPLE mērcē=sauce+in , | L2 it_kā=as-if | V2@verb-before-new-subject būtu=AUXILIARY+CONDITIONAL pienācis=arrive:pienākt+PARTICIPLE>end-verb | S2@new-subject-last pasaules=world+GENITIVE gals=end .
    story.2:
      say: L2 tāpat_kā=just-as | S2 bērns=child | V2 mācās=learn | V2b staigāt=walk:staigāt | M2 krītot=fall+CONVERB , | L@correlative-opens-main(tā) tā=thus | S pavārs=cook-noun | V mācās=learn | M no=from>through kļūdām=mistake+PLURAL .
    story.3:
      say: S viņš=he | V izņēma=take-out+PAST | O pilnīgi=completely melnu=black pannu=frying-pan , | V2@infinitive-first turēdams=hold+PARTICIPLE | O2 to=it , | L3 it_kā=as-if | S3 tā=it | V3 būtu=be+CONDITIONAL | C3 vērtīgs=precious:vērtīgs dārgakmens=gem .
      clauses: 3=under-2
    story.4:
      say: O@topic-first šo=this | S es=i | V piededzināju=burn+PAST | T savā=own:savs>my pirmajā=first pavāra=cook-noun+GENITIVE darba=work-noun+GENITIVE dienā=day+in , | L2 un=and | E2 ugunsdzēsējiem=firefighter+PLURAL+DATIVE | V2 bija=AUXILIARY+PAST jāierodas=must+come:ierasties | T2 divreiz=twice .
      clauses: 2=main
    story.5:
      say: S viņa=she | V iesmējās=laugh:iesmieties+PAST | L2 un=and | V2 sāka=begin+PAST | M2 no_jauna=again:no_jauna , | L3 un=and | T3 tagad=now | P3 virs=over plīts=stove | V3@verb-before-new-subject karājas=hang | S3@new-subject-last divas=two melnas=black pannas=frying-pan+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Kāpēc mācekle bija sarūgtināta? | Viņa bija piededzinājusi mērci. | Viņa bija saplēsusi šķīvi. | Toms bija viņai uzkliedzis.
    - Kurš bija sabojājis veco pannu? | Toms. | Omars. | Nīna.

degrees:
  title: Pakāpes
  patterns:
    even-less-likely:
      name: Kur nu vēl
      shape:
        - S ne+V O , kur nu vēl O
        - S ne+V O , nemaz nerunājot par O
      notes: let-alone-with(kur_nu_vēl) parallel-halves
    correcting-an-impression:
      name: Maldīga iespaida labošana
      shape:
        - S nebūt ne+V , bet V
        - ne tik daudz C , cik C
      notes: far-from-with(nebūt) not-so-much-with(ne_tik_daudz_…_cik)
  sentences:
    even-less-likely.1:
      say: S Omars=omar | X tik_tikko=barely | V prot=can:prast | Vb izvārīt=boil:izvārīt | O olu=egg , | L2 kur_nu_vēl=let-alone@let-alone-with(kur_nu_vēl) | V2@infinitive-first pagatavot=prepare:pagatavot | O2 izsmalcinātas=elaborate vakariņas=dinner .
      also: S (X V) (Vb O) , L2 V2 O2
      not: pagatavot > pagatavots / pagatavoja / pagatavojot @verb-form-after(prast,INFINITIVE)
    even-less-likely.2:
      say: E man=i+DATIVE | V nav=not+be>not+have | S laika=time+GENITIVE | Vb izlasīt=read:izlasīt | X@particle-before-focus(pat) [ pat=even ] | O kopsavilkumu=synopsis , | Ob@long-phrase-last kur_nu_vēl=let-alone@let-alone-with(kur_nu_vēl) visu=whole scenāriju=screenplay .
      also: E (X V S / V (X S)) (Vb O) , Ob / X O E V S Vb , Ob
      not: scenāriju > scenārijs / scenārijam / scenārijā @object-case(ACCUSATIVE)
    even-less-likely.3:
      say: S [ mēs=we ] | V nevaram=not+can | Vb atļauties=afford | X@particle-before-focus(pat) [ pat=even ] | O piepilsētas=suburban dzīvokli=apartment , | Ob@long-phrase-last nemaz_nerunājot=let-alone:nemaz_nerunājot@let-alone-with(nemaz_nerunājot_par) par=about māju=house krastmalā=waterfront+in .
      also: (S (X V) Vb O / (S X-O) V Vb) , Ob
    even-less-likely.4:
      say: S pat=even profesionālis=professional-noun | V nevarētu=not+can+CONDITIONAL | Vb strādāt=work | M ar=with tādu=such precizitāti=precision , | Sb@long-phrase-last kur_nu_vēl=let-alone@let-alone-with(kur_nu_vēl) amatieris=amateur .
      also: (M V Vb S / (M S) V Vb / (Vb M) V S) , Sb / S , Sb , V Vb M
      not: amatieris > amatierī / amatierim / amatiera @subject-case(NOMINATIVE)
    even-less-likely.5:
      say: S viņš=he | T nekad=never | V neizrādīja=not+show:izrādīt+PAST | O [ nekādu=none>any ] nožēlu=remorse , | L2 kur_nu_vēl=let-alone@let-alone-with(kur_nu_vēl) | V2 atvainojās=apologize+PAST | O2 par=for:par [ savu=own:savs>his ] nepiedodamo=inexcusable uzvedību=behavior .
      also:
        - (T S V O / (S O) T V) , L2 V2 O2
        - S T O V , L2 V2 O2
    correcting-an-impression.1:
      say: S ciema_iedzīvotāji=villager+PLURAL | X nebūt=far-from:nebūt@far-from-with(nebūt) | V nebija=not+be+PAST | C naidīgi=hostile , | L2 bet=but | V2 uzaicināja=invite+PAST | O2 mūs=we+ACCUSATIVE | P2 uz=to kopīgu=together:kopīgs>share maltīti=meal .
      clauses: 2=main
      also: S (X V) C , L2 (V2 O2) P2
      not: nebija > bija @negative-concord(nebūt) / nebiju / nebijām @verb-agrees
    correcting-an-impression.2:
      say: S šī=this gredzena=ring+GENITIVE vērtība=value | V ir=be | C ne=not tik=so-degree@not-so-much-with(ne_tik_daudz_…_cik) [ daudz=much ] finansiāla=financial , | Cb cik=as:cik sentimentāla=sentimental .
      also: šī gredzena vērtība ne tik daudz ir finansiāla, cik sentimentāla.
      not: cik > par / ka / tik @fixed-pair(ne_tik_daudz,cik)
    correcting-an-impression.3:
      say: S šīs=this+PLURAL birokrātiskās=bureaucratic procedūras=procedure+PLURAL | X nevis=not:nevis>far-from@far-from-with(nevis_…_bet) | V taupa=save-economize | O laiku=time , | L2 bet=but | M2@manner-before-verb ārkārtīgi=enormously | V2 sarežģī=complicate | O2 mūsu=our darbu=work-noun .
      clauses: 2=main
      also:
        - S X V O , L2 O2 M2 V2
        - S M2 V2 O2 , X V O ~L2
        - šīs birokrātiskās procedūras nevis taupa mūsu laiku, bet ārkārtīgi sarežģī darbu.
      not: bet > un / vai / nekā @fixed-pair(nevis,bet)
    correcting-an-impression.4:
      say: S viņas=her panākumi=success | V izriet=follow-logically>come | M ne=not tik=so-degree@not-so-much-with(ne_tik_daudz_…_cik) [ daudz=much ] no=from veiksmes=luck , | Mb cik=as:cik [ no=from ] apzinīga=conscientious darba=work-noun .
      also: viņas panākumi ne tik daudz izriet no veiksmes, cik no apzinīga darba.
    correcting-an-impression.5:
      say: S jūsu=your:jūsu+POLITE grāmata=book | X nebūt=far-from:nebūt@far-from-with(nebūt) | V nav=not+be | C virspusēja=superficial – | S2 tā=it | V2 izvirza=raise-question | O2 dziļus=profound jautājumus=question+PLURAL par=about netaisnību=injustice .
      clauses: 2=main
      also: S V X C – S2 V2 O2 / S V2 O2 – S2 X V C
    story.1:
      say: T pirms=before savas=own:savs>her pirmās=first publiskās=public lekcijas=lecture | S Nīna=nina | V nevarēja=not+can+PAST | Vb atslābināties=relax , | L2 kur_nu_vēl=let-alone | V2 gulēt=sleep .
    story.2:
      say: S es=i | V baidos=fear-verb>afraid | O ne=not tik=so-degree daudz=much no=from runāšanas=speak+VERBAL_NOUN , | Ob cik=as:cik no=from tā=that ekscentriskā=eccentric profesora=professor+GENITIVE jautājumiem=question+PLURAL .
    story.3:
      say: X@comment-first viņai=she+DATIVE>her par=for:par>to šausmām=dismay:šausmas , | S profesors=professor | T visu=whole>throughout lekciju=lecture | V rauca_pieri=frown+PAST | L2 un=and | T2 tad=then | V2 pacēla=raise+PAST | O2 roku=hand .
      clauses: 2=main
    story.4:
      say: S viņš=he | X nevis=not:nevis>far-from | V kritizēja=criticize+PAST | O viņas=her pētījumu=research , | L2 bet=but | V2 nosauca=call-name:nosaukt+PAST | O2 to=it | C2 par=as:par dziļu=insightful | L3 un=and | V3 piedāvāja=offer+PAST | V3b sadarboties=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S viņš=he | V bija=AUXILIARY+PAST raucis_pieri=frown+PARTICIPLE | L2 tikai=only tāpēc=because:tāpēc_ka , ka=because:tāpēc_ka+PART | V2 bija=AUXILIARY+PAST atstājis=leave-behind+PARTICIPLE | O2 brilles=glasses | P2 vilcienā=train+in .
  questions:
    - Ko profesors piedāvāja? | Strādāt kopā ar Nīnu. | Publicēt viņas lekciju. | Izlabot viņas kļūdas.
    - Kāpēc profesors bija raucis pieri? | Viņam nebija briļļu. | Viņš slikti dzirdēja. | Viņam sāpēja galva.
