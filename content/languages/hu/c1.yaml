emphasis:
  title: Kiemelés
  patterns:
    singling-out:
      name: Egy személy vagy dolog kiemelése
      shape:
        - S V meg O
        - O S V meg
      notes: focus-before-verb verb-partner-position
      forms:
        - Nina megtalálta → Nina találta meg
        - megnyugtatott → ön nyugtatott meg
    leading-up:
      name: A lényeg előkészítése
      shape: ami … V , az C
      notes: lead-up-with(ami) relative-correlative(ami,az)
      forms: ami, amit, amire
  sentences:
    singling-out.1:
      say: S@focus-before-verb Nina=nina | V@verb-after-focus találta=find:megtalál | Vb meg=find:megtalál+PART@split-verb(megtalál) | O a=DEFINITE kövületet=fossil | P a=DEFINITE régi=old híd=bridge közelében=near .
      also:
        - (S-V-Vb O P)
        - (S-V O P) ~Vb
      not: találta meg > talált meg @verb-marks-definite-object / találtam meg / találták meg @verb-agrees
    singling-out.2:
      say: O ezt=this a=DEFINITE dizájnt=design | S@focus-before-verb [ az=DEFINITE ] egyszerűsége=simplicity+its@focus-before-verb | V@verb-after-focus teszi=make:tesz | C ilyen=so-degree:ilyen gyönyörűvé=beautiful+TRANSLATIVE .
      also: S V (C O)
      not: gyönyörűvé > gyönyörű / gyönyörűt @complement-case(TRANSLATIVE) / gyönyörűvá @vowel-harmony
    singling-out.3:
      say: S@focus-before-verb ön=you+POLITE | V@verb-after-focus nyugtatott=reassure | Vb meg=reassure+PART@split-verb(megnyugtat) | O [ engem=i+ACCUSATIVE ] , | L2 amikor=when-link | V2c be=close:bezár+PART | V2 akartam=want+i | V2b zárni=close:bezár | O2 a=DEFINITE stúdiót=studio .
      also: (S-V-Vb O) , L2 (V2c-V2-V2b O2) / L2 (V2c-V2-V2b O2) , S V Vb O
      not: nyugtatott meg > nyugtattam meg / nyugtattál meg @verb-agrees / nyugtatta meg @verb-marks-definite-object
    singling-out.4:
      say: P@focus-before-verb Tokióban=tokyo+in@focus-before-verb | V@verb-after-focus dolgoztunk=work+we>collaborate+we | T először=first-time | M együtt=together>collaborate | O egy=INDEFINITE nagy=large projekten=project+on .
      also: P V (T M O) / T P V (M O) / O P V (T M)
    singling-out.5:
      say: X@negation-before-denied nem=not | S@focus-before-verb a=DEFINITE kritikája=criticism+his | V@verb-after-focus sérti=offend | O [ a=DEFINITE ] kollégáit=colleague+PLURAL+his , | L@fixed-pair(nem,hanem) hanem=but-rather@single-out-with(hanem) | Sb@focus-last a=DEFINITE gúnyolódása=sarcasm:gúnyolódás+his .
      also:
        - X S , L Sb V O / O X S V , L Sb / O X S , L Sb V
        - (Sb-V O) , X S ~L
    leading-up.1:
      say: O2 amire=RELATIVE>what@lead-up-with(amire) | S2@verb-partner-position szükségem=necessity+my>need+i | V2 van=exist>need , | S@relative-correlative(ami,az) az=that | C egy=INDEFINITE tágas=spacious , jól=well>good szellőző=ventilation:szellőzik+PARTICIPLE szoba=room .
      clauses: 2=in-S
      also:
        - C S , O2 S2 V2 / S , O2 S2 V2 , C
        - amire szükségem van, az egy jól szellőző, tágas szoba.
        - O2 S2 V2 , C ~S
      not: amire > amit / ami / amiben @verb-takes-case(szüksége_van,SUBLATIVE)
    leading-up.2:
      say: O2 amit=RELATIVE+ACCUSATIVE>what@lead-up-with(amit) | M2 [ a=DEFINITE ] leginkább=most:leginkább | V2 csodálunk=admire+we | P2 Ninában=nina+in , | S@relative-correlative(ami,az) [ az=that ] | C a=DEFINITE nehéz=difficult időkben=times-period+in mutatott=show:mutat+PARTICIPLE lelkiereje=resilience+her .
      clauses: 2=in-S
      also:
        - O2 P2 M2 V2 , S C
        - C S , O2 (M2-V2 P2)
      not: amit > ami @object-case(ACCUSATIVE) / mit @word-for-this-sense(amit,mit) / hogy @lead-up-with(amit)
    leading-up.3:
      say: S2 ami=RELATIVE>what@lead-up-with(ami) | V2 aggasztja=worry-someone | O2 a=DEFINITE kutatókat=researcher+PLURAL , | S@relative-correlative(ami,az) [ az=that ] | C a=DEFINITE biológiai_sokféleség=biodiversity csökkenése=loss:csökkenés | P [ a=DEFINITE ] folyóinkban=river+PLURAL+our+in .
      clauses: 2=in-S
      also:
        - S2 (V2 O2) , S (C P)
        - (C P) S , S2 (V2 O2)
      not: ami aggasztja > amit aggasztja @subject-case(NOMINATIVE) / aki aggasztja @animate-or-thing(aki,ami) / ami aggaszt @verb-marks-definite-object
    leading-up.4:
      say: S minden=everything>all@lead-up-with(minden) , | O2 amire=RELATIVE | T2 egy=INDEFINITE unalmas=tedious értekezlet=meeting után=after | V2 vágyom=want:vágyik+i , | C egy=INDEFINITE frissítő=refreshing séta=walk-noun .
      clauses: 2=in-S
      also: S , O2 V2 T2 , C / T2 S , O2 V2 , C / C S , O2 (T2 V2) / T2 C S , O2 V2
    leading-up.5:
      say: O2 amit=RELATIVE+ACCUSATIVE>what@lead-up-with(amit) | T2 először=first-adv | V2b@verb-partner-position tennie=do:tesz+you | V2 kellene=should , | S@relative-correlative(ami,az) [ az=that ] | C az=that , | L3 hogy=that-clause | V3 kihúz=unplug | O3 minden=every készüléket=appliance | P3 a=DEFINITE konyhában=kitchen+in .
      clauses: 2=in-S 3=Cb
      also: O2 (T2 V2b V2 / T2 V2 V2b / V2b V2 T2) , S C , L3 (V3 O3 P3)
    story.1:
      say: S Silva_úr=mr-silva | T minden=every reggel=morning | O@focus-before-verb azt=that | V@verb-after-focus fedezte=discover | Vb fel=discover+PART , | L2 hogy=that-clause | S2@focus-before-verb újabb=new+COMPARATIVE>other palánta=seedling | V2@verb-after-focus tűnt=disappear | V2b el=disappear+PART | P2 a=DEFINITE kertjéből=garden+his+from .
      clauses: 2=Ob
    story.2:
      say: C biztos=certain | V vagyok=be+i | M benne=it+in , | L2 hogy=that-clause | S2@focus-before-verb az=DEFINITE ön=your+POLITE kutyája=dog | V2@verb-after-focus pusztítja=destroy | O2 a=DEFINITE zöldségeimet=vegetable+PLURAL+my .
      clauses: 2=O
    story.3:
      say: S Tom=tom | M kelletlenül=reluctantly | V beleegyezett=agree-consent , | L2 hogy=that-clause | T2 egy=one hűvös=chilly éjszakán=night át=through:át | M2 vele=he+with együtt=together | V2 figyelje=watch:figyel+SUBJUNCTIVE | O2 a=DEFINITE kertet=garden .
      clauses: 2=O
    story.4:
      say: O2 amit=RELATIVE+ACCUSATIVE>what | T2 éjfélkor=midnight+at | V2 megláttak=see:meglát+they , | S@relative-correlative(ami,az) az=that | C egy=INDEFINITE saláta=lettuce:saláta felé=toward menetelő=march-verb+PARTICIPLE csigasereg=army:csigasereg+snail | V volt=be .
      clauses: 2=in-S
    story.5:
      say: T másnap=next:másnap+day | S a=DEFINITE kutya=dog | O@verb-partner-position hivatalos=formal bocsánatkérést=apology és=and egy=INDEFINITE óriási=enormous csontot=bone | V kapott=receive .
  questions:
    - Mi pusztította a zöldségeket? | Csigák. | Galambok. | Tom kutyája.
    - Mit kapott a kutya a bocsánatkérésen kívül? | Egy csontot. | Egy labdát. | Egy takarót.

whatever-happens:
  title: Bármi történik
  patterns:
    no-matter-how:
      name: Amikor a mérték nem számít
      shape:
        - bármilyen C is S , …
        - bármennyit V is , …
      notes: no-matter-with(bármilyen) opener-first(bármilyen)
      forms:
        - milyen → bármilyen, akármilyen
        - mennyit → bármennyit, akármennyit
    covering-every-case:
      name: Minden lehetséges eset
      shape:
        - bármi V is , …
        - akár V , akár nem
      notes: no-matter-with(bár-) whether-or-not-with(akár)
      forms:
        - ki → bárki
        - mi → bármi
        - hová → bárhová
  sentences:
    no-matter-how.1:
      say: C2@opener-first(bármilyen) bármilyen=no-matter:bármilyen@no-matter-with(bármilyen) fáradt=tired [ is=even:is ] , | S Sára=sara | T mindig=always | C tapintatos=tactful | M [ a=DEFINITE ] betegeivel=patient+PLURAL+her+with .
      also: C2 S , (T-C M) / C2 , S (T-C M) / S , C2 , (T-C M) / S (T-C M) , C2
      not: bármilyen fáradt > bármi fáradt / bármelyik fáradt @no-matter-with(bármilyen) / fáradt bármilyen @word-before-word(bármilyen,fáradt)
    no-matter-how.2:
      say: M2@opener-first(bármennyit) bármennyit=no-matter:bármennyi+much@no-matter-with(bármennyit) | V2@verb-after-focus hízelegsz=flatter+you | X2 [ is=even:is ] | R2 [ nekem=i+DATIVE ] , | X nem=not | V adom=lend+i | Vb kölcsön=lend+PART | O [ az=DEFINITE ] autómat=car+my .
      also:
        - M2 (V2 X2) R2 , (X-V-Vb O) / (X-V-Vb O) , M2 (V2 X2) R2
        - M2 (V2 X2) R2 , X V O Vb
      not: bármennyit > mennyit / bármilyen / bármelyik @no-matter-with(bármennyit)
    no-matter-how.3:
      say: T2@opener-first(bármilyen) bármilyen=no-matter:bármilyen@no-matter-with(bármilyen) gyakran=often | V2@verb-after-focus takarítjuk=clean-verb:takarít+we | X2 [ is=even:is ] | O2 az=DEFINITE erkélyt=balcony , | S a=DEFINITE galambok=pigeon+PLURAL | T mindig=always | V visszatérnek=return .
      also: T2 (V2 X2) O2 , (S T-V) / (S T-V) , T2 (V2 X2) O2
    no-matter-how.4:
      say: E egy=INDEFINITE újságírónak=journalist+DATIVE | O minden=every híresztelést=rumor | Vb@verb-partner-position ellenőriznie=check | V kell=must , | M2@opener-first(bármilyen) bármilyen=no-matter:bármilyen@no-matter-with(bármilyen) hihetően=plausible | V2@verb-after-focus hangzik=sound-verb | X2 [ is=even:is ] .
      also: (E O Vb-V) , M2 (V2 X2) / M2 (V2 X2) , E (O Vb-V) / E O , M2 (V2 X2) , Vb V
    no-matter-how.5:
      say: C2@opener-first(bármilyen) bármilyen=no-matter:bármilyen@no-matter-with(bármilyen) ijesztőnek=daunting+DATIVE | V2 tűnik=seem | X2 [ is=even:is ] | S2 a=DEFINITE feladat=task , | S ezek=this+PLURAL a=DEFINITE nők=woman+PLURAL | V elvégzik=finish:elvégez+it .
      also: (C2-(V2 X2) S2) , (S V) / S V , C2 (V2 X2) S2
      not: bármilyen ijesztőnek > bármi ijesztőnek / bármennyi ijesztőnek @no-matter-with(bármilyen) / bármilyen ijesztő @complement-case(DATIVE)
    covering-every-case.1:
      say: S2@opener-first(bármi) bármi=whatever@no-matter-with(bármi) | V2 történik=happen | X2 [ is=even:is ] | P2 [ a=DEFINITE ] munkahelyeden=work-noun:munkahely+your+at , | R nekem=i+DATIVE | T mindig=always | V kiöntheted=confide+can+you | O a=DEFINITE szívedet=heart+your>confide .
      also: (S2-(V2 X2) P2) , (R T V O / T V (R O)) / (R T V O / T V (R O)) , S2 (V2 X2) P2
      not: bármi > bármit @subject-case(NOMINATIVE) / bárki @animate-or-thing(bárki,bármi) / bármilyen @word-for-this-sense(bármi,bármilyen)
    covering-every-case.2:
      say: S2@opener-first(bárki) bárki=whoever@no-matter-with(bárki) | V2 tervezte=design-verb | X2 [ is=even:is ] | O2 ezt=this az=DEFINITE elmés=ingenious szerkezetet=mechanism , | O sokat=much | V tudott=know | M az=DEFINITE órákról=clock+PLURAL+about .
      also: (S2-(V2 X2) O2) , (O-V M) / O V M , S2 (V2 X2) O2
      not: bárki > bárkit / bárkinek @subject-case(NOMINATIVE) / bármilyen @word-for-this-sense(bárki,bármilyen)
    covering-every-case.3:
      say: Vc ki=pay:kifizet+PART | V kell=must | Vb fizetnünk=pay:kifizet+we | O a=DEFINITE számlát=invoice , | L2 akár=whether:akár@whether-or-not-with(akár) | V2 tetszik=like:tetszik | S2 az=DEFINITE eredmény=result , | L3 akár=or:akár | X3 nem=not .
      clauses: 3=beside-2
      also: (Vc-V-Vb O) , L2 (V2 S2 , L3 X3 / V2 , L3 X3 S2) / L2 (V2 S2 , L3 X3 / V2 , L3 X3 S2) , (Vc-V-Vb O)
      not: akár nem > akár ne / akár nincs @negation-with(nem) / bár nem @fixed-pair(akár,akár)
    covering-every-case.4:
      say: P2@opener-first(bárhová) bárhová=wherever:bárhová@no-matter-with(bárhová) | V2@verb-after-focus megy=go | X2 [ is=even:is ] | S2 Mia=mia , | V visz=take:visz+she | M [ magával=self+with ] | O egy=INDEFINITE vázlatfüzetet=sketchbook és=and néhány=a-few ceruzát=pencil .
      also:
        - (P2-(V2 X2) S2) , (V (M O) / O (V M) / M V O) / P2 (V2 X2) , S2 (V M) O / S2 (V M) O , P2 (V2 X2)
        - bárhová megy is Mia, visz magával néhány ceruzát és egy vázlatfüzetet.
    covering-every-case.5:
      say: O2@opener-first(bármelyik) bármelyik=whichever@no-matter-with(bármelyik) útitervet=itinerary | V2 választja=choose+you+POLITE | X2 [ is=even:is ] , | O@focus-before-verb két=two éjszakát=night | V@verb-after-focus tölt=spend-time+you | P a=DEFINITE félszigeten=peninsula+on .
      also: O2 (V2 X2) , (O-V P) / O2 (V2 X2) , (O P-V) / (O-V P) , O2 (V2 X2)
    story.1:
      say: S Omar=omar | V megígérte=promise | R a=DEFINITE lányának=daughter+his , | L2 hogy=that-clause | V2b@verb-partner-position gitározni=play-music:gitározik+guitar | V2 fog=FUTURE | P2 a=DEFINITE zsúrján=party:zsúr+her+at , | S3@opener-first(bármi) bármi=whatever | V3 történjék=happen+SUBJUNCTIVE | X3 is=even:is .
      clauses: 2=O 3=under-2
    story.2:
      say: T aznap=that:aznap+day | X nem=not | V találta=find+he | O a=DEFINITE gitárját=guitar+his , | M2@opener-first(akárhogy) akárhogy=no-matter:akárhogy+hard-adv | V2@verb-after-focus kereste=search | X2 is=even:is .
    story.3:
      say: L2 akár=whether:akár | V2 van=exist>have | S2 hangszered=instrument+your , | L3 akár=or:akár | V3 nincs=exist+not , | S tíz=ten gyerek=child | O@verb-partner-position koncertet=concert | V vár=expect .
      clauses: 3=beside-2
    story.4:
      say: O@focus-before-verb fazekakat=pot+PLURAL és=and fakanalakat=spoon:fakanál+wooden+PLURAL | V@verb-after-focus osztott=hand-out+he | Vb ki=hand-out+PART , | L2 és=and | S2 a=DEFINITE rögtönzött=spontaneous:rögtönzött koncert=concert | C2 fergeteges=phenomenal siker=success | V2 lett=become>be .
      clauses: 2=main
    story.5:
      say: S ez=this>that | C a=DEFINITE legjobb=good+SUPERLATIVE dolog=thing , | S2 ami=RELATIVE | T2 valaha=ever | V2 kikerült=come:kikerül+out | P2 a=DEFINITE fazekaidból=pot+PLURAL+your+from .
      clauses: 2=in-C
  questions:
    - Mi volt Omar gondja? | Elveszett a gitárja. | Megsérült a keze. | Elfelejtette a dalokat.
    - Mit csináltak a gyerekek a fazekakkal? | Zenéltek. | Levest főztek. | Tornyot építettek.

hindsight:
  title: Utólag okosan
  patterns:
    another-present:
      name: Mi volna ma, ha más lett volna a múlt
      shape: ha … V+t volna , most V+na
      notes: mixed-condition unreal-past-with(volna)
      forms: lett volna → lenne
    deducing-the-past:
      name: Mi történhetett
      shape:
        - S biztosan V+t O
        - S V+hatott
        - S nem V+hatott
      notes: past-deduction-with(biztosan) past-deduction-with(-hatott/-hetett)
      forms: lejárt → lejárhatott → nem járhatott le
  sentences:
    another-present.1:
      say: L2 ha=if | T2 tegnap_este=last-night | V2 feltöltöttem=charge-battery+i volna=CONDITIONAL | O2 [ a=DEFINITE ] telefonomat=phone+my , | T most=now | X nem=not | V lennénk=be+CONDITIONAL+we@mixed-condition | C eltévedve=lost:eltéved+CONVERB .
      also: L2 (T2 V2 O2) , (T X V C / X V (T C)) / (T X V C / X V (T C)) , L2 (T2 V2 O2)
      not: feltöltöttem volna > feltölteném @mixed-condition / feltöltöttem @word-needed(volna) / feltöltöttem volnék @word-never-changes(volna)
    another-present.2:
      say: L2 ha=if | O2@focus-before-verb jobb=good+COMPARATIVE cipőt=shoe | V2@verb-after-focus viseltél=wear+you volna=CONDITIONAL , | T most=now | X nem=not | V lennének=exist+CONDITIONAL>have@mixed-condition | S vízhólyagjaid=blister+PLURAL+your .
      also: L2 (O2 V2) , (T X V S / X V (T S)) / (T X V S / X V (T S)) , L2 (O2 V2)
      not: lennének > vannak / voltak @mixed-condition / lennél @verb-agrees
    another-present.3:
      say: T ma=today | C asztalos=carpenter | V@verb-after-object lenne=be+CONDITIONAL+he@mixed-condition , | L2 ha=if | V2 befejezte=finish volna=CONDITIONAL | O2 a=DEFINITE szakmai_képzést=apprenticeship .
      also: (T C-V) , L2 (V2 O2) / L2 (V2 O2) , (T C-V)
      not: lenne > van / volt / legyen @mixed-condition
    another-present.4:
      say: L2 ha=if | X2 nem=not | V2 herdálták=squander+they volna=CONDITIONAL | V2b el=squander+PART | O2 [ az=DEFINITE ] örökségüket=inheritance+their , | T még=still:még mindig=always>still | C [ az=DEFINITE ] övék=their>own-verb+they | V@verb-after-object lenne=be+CONDITIONAL>own-verb@mixed-condition | S a=DEFINITE gyümölcsös=orchard .
      also: L2 (X2-V2-V2b O2) , (T-C-V S) / (T-C-V S) , L2 (X2-V2-V2b O2)
    another-present.5:
      say: C orvos=doctor | V lenne=be+CONDITIONAL@mixed-condition | T ma=today | S Sára=sara , | L2 ha=if | S2 [ a=DEFINITE ] szülei=parent+PLURAL+her | X2 nem=not | V2 hoztak=bring>sacrifice-verb volna=CONDITIONAL | O2 annyi=much:annyi+so-degree áldozatot=sacrifice>sacrifice-verb ?
      also: (C-V T S) , L2 (S2 X2 V2 O2 / X2 V2 (S2 O2)) / L2 (S2 X2-V2-O2) , (C-V T S)
    deducing-the-past.1:
      say: S valaki=someone | X biztosan=must-deduction@past-deduction-with(biztosan) | V megette=eat:megeszik | O a=DEFINITE tortát=cake , | L2 mert=because | P2 mindenhol=everywhere | S2@verb-partner-position morzsák=crumb+PLURAL | V2 vannak=exist .
      also: ((S X) V O / X V (S O) / O (S X) V / O X V S) , L2 (P2 S2-V2) / S X V O , L2 P2 V2 S2
      not: biztosan megette > kellett megette @past-deduction-with(biztosan) / biztosan megevett @verb-marks-definite-object / biztosan megenni @verb-agrees
    deducing-the-past.2:
      say: S [ az=DEFINITE ] útleveled=passport+your | X nem=not | V járhatott=expire+can+PAST@past-deduction-with(-hatott) | Vb le=expire+PART , | L2 mert=because | T2@focus-before-verb [ csak=only ] tavaly=last-previous:tavaly+year | V2@verb-after-focus újítottad=renew+you+it | V2b meg=renew+PART .
      also: X V Vb S , L2 T2 V2 V2b
      not: járhatott le > lejárhatott @verb-partner-position / járhetett le @vowel-harmony / járhattál le @verb-agrees
    deducing-the-past.3:
      say: V lehet=may@possibility-with(lehet) , | L2 [ hogy=that-clause ] | V2 elkevertem=misplace+i | O2 a=DEFINITE blokkot=receipt , | L3 miközben=while | V3b rendet=tidy-verb+PART | V3 raktam=tidy-verb+i | P3 az=DEFINITE irodában=office+in .
      clauses: 2=S 3=under-2
      also: V , L2 (V2 O2) , L3 (V3b-V3 P3) / V , L2 (V2 O2) , L3 P3 V3 V3b / L3 (V3b V3 P3 / P3 V3 V3b) , V , L2 (V2 O2) / V , L2 L3 (V3b V3 P3 / P3 V3 V3b) , (V2 O2)
    deducing-the-past.4:
      say: C hidegek=cold+PLURAL | S a=DEFINITE radiátorok=radiator+PLURAL , | L2 úgyhogy=so:úgyhogy | T2 éjszaka=night+during | X2 biztosan=must-deduction@past-deduction-with(biztosan) | V2 leállt=stop:leáll | S2 a=DEFINITE fűtés=heating .
      clauses: 2=main
      also: (C S) , L2 (T2 X2-V2 S2)
    deducing-the-past.5:
      say: S a=DEFINITE hegymászók=mountaineer+PLURAL | M@focus-before-verb a=DEFINITE nehéz=difficult terep=terrain miatt=because-of | V@verb-after-focus fordulhattak=turn-back+may+PAST@past-deduction-with(-hattak) | Vb vissza=turn-back+PART .
      also:
        - M V Vb S
        - a hegymászók visszafordulhattak a nehéz terep miatt.
        - a hegymászók a nehéz terep miatt visszafordulhattak.
        - a nehéz terep miatt a hegymászók visszafordulhattak.
        - a nehéz terep miatt visszafordulhattak a hegymászók.
      not: fordulhattak > fordulhatott @verb-agrees / fordulhettek @vowel-harmony / lehet fordulni @past-deduction-with(-hattak)
    story.1:
      say: S Mia=mia | O@focus-before-verb egy=INDEFINITE csokor=bouquet ibolyát=violet | V@verb-after-focus talált=find | P a=DEFINITE stúdiója=studio+her ajtajában=door+at , | L2 de=but | S2@topic-first üzenet=note | X2 nem=not>none | V2 volt=exist | P2 mellette=next-to+it .
      clauses: 2=main
    story.2:
      say: S@focus-before-verb egy=INDEFINITE félénk=timid hódoló=admirer | V@verb-after-focus hagyhatta=leave-behind+may+it>leave-behind+must-deduction | P@verb-partner-position itt=here | R neked=you+for , | T2 aztán=then | V2 elszaladt=run-away .
      clauses: 2=main
    story.3:
      say: L2 ha=if | T2@focus-before-verb időben=on-time | V2@verb-after-focus jöttem=come+i volna=CONDITIONAL | P2 munkába=work-noun+to , | V tudnám=know+CONDITIONAL+i , | C3 ki=who | S3 az=it .
      clauses: 3=O
    story.4:
      say: T egész=whole>all nap=day | V találgattak=speculate+they , | L2 mígnem=until:mígnem | V2@verb-before-new-subject berohant=rush-in | S2 Omar=omar , | S3 aki=RELATIVE | O3@focus-before-verb a=DEFINITE Sárának=sara+for szánt=allot+PARTICIPLE ajándékát=gift+his | V3@verb-after-focus kereste=look-for .
      clauses: 3=in-S2
    story.5:
      say: X biztosan=must-deduction | P@verb-partner-position itt=here | V@verb-after-focus hagytam=leave-behind+i | O a=DEFINITE virágot=flower , | L2 miközben=while | V2 megkötöttem=tie+i | O2 a=DEFINITE cipőfűzőmet=shoelace+my !
  questions:
    - Kinek szánták valójában a virágot? | Sárának. | Miának. | Ninának.
    - Miért tehette le Omar a virágot? | Hogy megkösse a cipőfűzőjét. | Hogy felvegye a telefont. | Hogy megkeresse a kulcsát.

saying-it-briefly:
  title: Tömören
  patterns:
    act-after-act:
      name: Egymást követő cselekvések tömören
      shape:
        - O V+va , S V
        - miután V , S V
      notes: after-with(-va/-ve) shared-subject
      forms:
        - áttanulmányoz → áttanulmányozva
        - felnő → felnőve
    accompanying-circumstance:
      name: Ami közben történik
      shape: S O V+va V P
      notes: accompanying-with(-va/-ve) shared-subject
      forms:
        - szorongat → szorongatva
        - emleget → emlegetve
  sentences:
    act-after-act.1:
      say: O2@object-before-verb a=DEFINITE szerződés=contract minden=every oldalát=page | V2@converb-before-main áttanulmányozva=scrutinize+CONVERB@after-with(-va) | S Novak_asszony=ms-novak | T végül=finally:végül | V aláírta=sign | O [ azt=it ] .
      also:
        - (O2 V2) (S T) V O / S , (O2 V2) , T V O
        - (O2 V2) T V S O
      not: áttanulmányozva > áttanulmányozni / áttanulmányozás @form-needed(CONVERB) / áttanulmányozve @vowel-harmony
    act-after-act.2:
      say: P2 Kanadában=canada+in | V2@converb-before-main felnőve=grow-up+CONVERB@shared-subject | V hozzászoktam=accustomed:hozzászokik+i | O a=DEFINITE hosszú=long , hideg=cold telekhez=winter+PLURAL+to .
      also:
        - (P2 V2) (V O) / V O , P2 V2
        - Kanadában felnőve hozzászoktam a hideg, hosszú telekhez.
      not: felnőve > felnőni / felnövő @form-needed(CONVERB) / felnőva @vowel-harmony
    act-after-act.3:
      say: T a=DEFINITE konyha=kitchen felújítása=renovate+VERBAL_NOUN után=after@after-with(után) | X nem=not>none | V maradt=remain | S pénzünk=money+our | M új=new bútorokra=furniture+PLURAL+for .
      also: (T X-V-S M) / T X V M S
    act-after-act.4:
      say: O2 elegendő=enough:elegendő mintát=specimen | V2@converb-before-main összegyűjtve=collect:összegyűjt+CONVERB@after-with(-ve) | S a=DEFINITE kutatók=researcher+PLURAL | V visszatértek=return | P a=DEFINITE laboratóriumba=laboratory+to .
      also: (O2 V2) (S V P / V (S P)) / S (O2 V2) V P / S V P , (O2 V2)
      not: összegyűjtve > összegyűjteni / összegyűjtés @form-needed(CONVERB) / összegyűjtva @vowel-harmony
    act-after-act.5:
      say: L2 miután=after:miután@after-with(miután) | T2 egyszer=once [ már=already ] | V2 átverték=cheat-swindle+IMPERSONAL , | S Tom=tom | T most=now | C óvatos=wary | M a=DEFINITE szokatlanul=unusually olcsó=cheap ajánlatokkal=offer-noun+PLURAL+with .
      also:
        - L2 (T2 V2) , (S T) (C M) / S , L2 T2 V2 , T (C M) / (S T) (C M) , L2 T2 V2
        - miután már egyszer átverték, Tom most óvatos a szokatlanul olcsó ajánlatokkal.
        - miután egyszer átverték, Tom most már óvatos a szokatlanul olcsó ajánlatokkal.
    accompanying-circumstance.1:
      say: S Leó=leo | V végigfutott=run:végigfut+along | P a=DEFINITE peronon=platform+on , | P2 egyik=one:egyik kezében=hand+in | O2 [ a=DEFINITE ] jegyét=ticket+his | V2@verb-after-object szorongatva=clutch+CONVERB@accompanying-with(-va) .
      also: S V P , (P2 O2 V2) / S , (P2 O2 V2) , V P / (P2 O2 V2) (S V) P
      not: szorongatva > szorongatni / szorongató @form-needed(CONVERB) / szorongatve @vowel-harmony
    accompanying-circumstance.2:
      say: M@focus-before-verb [ a=DEFINITE ] hidegtől=cold-noun+because-of zsibbadt=numb ujjakkal=finger+PLURAL+with@accompanying-with(-val) | V@verb-after-focus vártuk=wait+we | O az=DEFINITE utolsó=last buszt=bus .
      also: (M V O)
    accompanying-circumstance.3:
      say: S a=DEFINITE két=two idős=elderly barát=friend | P a=DEFINITE kertben=garden+in | V ült=sit , | O2@object-before-verb [ az=DEFINITE ] ifjúságát=youth+their | V2@verb-after-object emlegetve=reminisce+CONVERB@accompanying-with(-ve) .
      also: (S (P V) / P V S) , (O2 V2) / S O2 V2 (V P) / O2 V2 (S (P V) / V (S P))
      not: emlegetve > emlegetni / emlegetés @form-needed(CONVERB) / emlegetva @vowel-harmony
    accompanying-circumstance.4:
      say: X nem=not | V tudok=can+i | O [ a=DEFINITE ] munkámra=work-noun+my+on | Vb koncentrálni=concentrate , | L2 miközben=while@accompanying-with(miközben) | S2 autók=car+PLURAL | V2 dudálnak=honk | P2 [ az=DEFINITE ] ablakom=window+my előtt=in-front>outside-of .
      also: (X V (O Vb) / O X V Vb) , L2 (S2-V2 P2) / L2 (S2-V2 P2) , X V (O Vb)
    accompanying-circumstance.5:
      say: S az=DEFINITE utasok=passenger+PLURAL | M2 a=DEFINITE hosszú=long késés=delay miatt=because-of>about | V2@converb-before-main zsörtölődve=grumble+CONVERB@accompanying-with(-ve) | V hagyták=leave:elhagy | Vb el=leave:elhagy+PART | O a=DEFINITE fülledt=stuffy vonatot=train .
      also:
        - (S M2-V2-V-Vb O) / S V2 V Vb O M2
        - az utasok elhagyták a fülledt vonatot, a hosszú késés miatt zsörtölődve.
        - az utasok elhagyták a fülledt vonatot, zsörtölődve a hosszú késés miatt.
        - az utasok a hosszú késés miatt zsörtölődve elhagyták a fülledt vonatot.
        - a hosszú késés miatt zsörtölődve az utasok elhagyták a fülledt vonatot.
      not: zsörtölődve > zsörtölődni / zsörtölődés @form-needed(CONVERB) / zsörtölődva @vowel-harmony
    story.1:
      say: O2@object-before-verb az=DEFINITE éttermet=restaurant | T2 éjszakára=night+for | V2@converb-before-main bezárva=close:bezár+CONVERB | S Tom=tom | V meghallotta=hear:meghall , | L3 hogy=that-clause | S3 valami=something | V3 zizeg=rustle | P3 a=DEFINITE dobozok=box+PLURAL között=among .
      clauses: 3=O
    story.2:
      say: Mb dobogó=pound-beat+PARTICIPLE szívvel=heart+with , | M serpenyővel=frying-pan+with a=DEFINITE kezében=hand+his+in | V@verb-after-focus lopakodott=creep+he | P a=DEFINITE zaj=noise felé=toward .
    story.3:
      say: M tolvaj=thief helyett=instead-of | O@focus-before-verb egy=INDEFINITE kóbor=stray kiscicát=kitten | V@verb-after-focus talált=find+he , | S2 amely=RELATIVE | O2 egy=INDEFINITE darab=piece kenyeret=bread | V2 rágcsált=gnaw .
      clauses: 2=in-O
    story.4:
      say: O2 Tom=tom legjobb=good+SUPERLATIVE halát=fish | V2@converb-before-main elfogyasztva=eat:elfogyaszt+CONVERB | S a=DEFINITE kis=small:kis vendég=guest | V elaludt=fall-asleep | P a=DEFINITE sapkájában=hat+his+in .
    story.5:
      say: S az=DEFINITE apró=tiny ínyenc=gourmet | T azóta=since:azóta>now | Tb minden=every este=evening | P@focus-before-verb ott=there | V@verb-after-focus vacsorázik=dine , | L2 és=and | T2 még=yet soha=never | X2 nem=not | V2 fizetett=pay | O2 számlát=bill .
      clauses: 2=main
  questions:
    - Mi okozta a zajt? | Egy kiscica. | Egy tolvaj. | Egy sün.
    - Hol aludt el a látogató? | Tom sapkájában. | Egy dobozban. | A serpenyőben.

reports:
  title: Jelentések
  patterns:
    naming-an-action:
      name: A cselekvés mint dolog
      shape: a híd S+ása V O
      notes: action-as-noun-with(-ás/-és) possessive-ending owner-before-thing
      forms:
        - helyreállítja a hidat → a híd helyreállítása
        - ellenőriz → ellenőrzés
    formal-links:
      name: Gondolatok összekapcsolása hivatalos stílusban
      shape:
        - M+ra tekintettel S V
        - M értelmében S V
      notes: formal-link-with(tekintettel) word-after-noun(értelmében)
      forms:
        - a kárra tekintettel
        - a számlával kapcsolatban
        - a szabály értelmében
        - a költség szempontjából
  sentences:
    naming-an-action.1:
      say: S a=DEFINITE régi=old híd=bridge helyreállítása=restoration+POSSESSIVE@action-as-noun-with(-ás) | T@focus-before-verb legalább=at-least két=two évig=year+for-duration | V@verb-after-focus fog=FUTURE | Vb tartani=take-time .
      also: T V Vb S
      not: helyreállítása > helyreállítás @possessive-ending / helyreállítani @action-as-noun-with(-ás) / helyreállítását @subject-case(NOMINATIVE)
    naming-an-action.2:
      say: S a=DEFINITE színház=theater lebontása=demolition+POSSESSIVE@action-as-noun-with(-ás) | O@focus-before-verb panaszhullámot=wave:panaszhullám+complaint | V@verb-after-focus váltott=provoke | Vb ki=provoke+PART | P a=DEFINITE helyi=local lakosok=resident+PLURAL körében=among:körében .
      also: (S O-V-Vb P)
      not: színház lebontása > színház lebontás @possessive-ending / színházat lebontása @word-not-needed(-at) / színház lebontani @action-as-noun-with(-ás)
    naming-an-action.3:
      say: S a=DEFINITE felszerelés=equipment rendszeres=regular ellenőrzése=inspection+POSSESSIVE@action-as-noun-with(-és) | M lényegesen=substantially | V csökkenti=reduce | O a=DEFINITE baleset=accident valószínűségét=likelihood .
      also: (S M-V O)
      not: rendszeres ellenőrzése > rendszeres ellenőrzés @possessive-ending / rendszeresen ellenőrzése @word-for-this-sense(rendszeres,rendszeresen) / rendszeres ellenőrizni @action-as-noun-with(-és)
    naming-an-action.4:
      say: S az=DEFINITE egyetemmel=university+with való=LINKER@modifier-linker(való) együttműködésünk=collaboration+our | O@verb-partner-position egy=INDEFINITE új=new faj=species felfedezéséhez=discovery+to@action-as-noun-with(-és) | V vezetett=lead-to .
      also:
        - O V S / S V O
        - együttműködésünk az egyetemmel egy új faj felfedezéséhez vezetett.
    naming-an-action.5:
      say: S a=DEFINITE kompjárat=service-transport:kompjárat+ferry felfüggesztése=suspension+POSSESSIVE@action-as-noun-with(-és) | O több=several>a-few falut=village | M teljesen=completely | V elszigetelt=isolated:elszigetel+leave-in-state .
      also: (S O M-V)
    formal-links.1:
      say: M a=DEFINITE szerkezeti=structural károkra=damage+PLURAL tekintettel=in-view-of@formal-link-with(tekintettel) | S a=DEFINITE könyvtár=library | T határozatlan_ideig=indefinitely | C zárva=closed | V marad=remain .
      also:
        - (M S T C-V)
        - tekintettel a szerkezeti károkra, a könyvtár határozatlan ideig zárva marad.
        - a könyvtár határozatlan ideig zárva marad, tekintettel a szerkezeti károkra.
      not: károkra > károk / károkat / károkkal @postposition-takes-case(tekintettel,SUBLATIVE)
    formal-links.2:
      say: M@focus-before-verb azzal=that+with a=DEFINITE számlával=invoice+with kapcsolatban=with-regard-to@formal-link-with(kapcsolatban) | V@verb-after-focus írok=write+i , | O2 amelyet=RELATIVE+ACCUSATIVE | T2 [ a=DEFINITE ] múlt=last-previous héten=week | V2@verb-after-focus küldött=send+you+POLITE .
      clauses: 2=in-M
      also:
        - (M V) , O2 (T2 V2)
        - a számlával kapcsolatban írok, amelyet a múlt héten küldött.
        - a múlt héten küldött számlával kapcsolatban írok.
      not: számlával > számla / számlát / számlára @postposition-takes-case(kapcsolatban,INSTRUMENTAL)
    formal-links.3:
      say: M műszaki=technical meghibásodás=malfunction miatt=owing-to@formal-link-with(miatt) | Vc el=postpone+PART | V kellett=must+PAST | Vb halasztanunk=postpone+we | O [ az=DEFINITE ] időpontját=appointment+your+POLITE .
      also:
        - (M Vc-V-Vb O)
        - műszaki meghibásodás miatt kellett elhalasztanunk az időpontját.
        - az időpontját műszaki meghibásodás miatt kellett elhalasztanunk.
    formal-links.4:
      say: M az=DEFINITE új=new szabályok=rule+PLURAL értelmében=in-accordance-with@formal-link-with(értelmében) | E minden=all:minden pályázónak=applicant+DATIVE | O@focus-before-verb ugyanazokat=same+PLURAL a=DEFINITE kritériumokat=criterion+PLURAL | V@verb-after-focus kell=must | Vb teljesítenie=meet-satisfy:teljesít .
      also: (M E O-V-Vb) / (M E) Vb V O
      not: szabályok értelmében > értelmében szabályok @word-after-noun(értelmében) / szabályokat értelmében @word-not-needed(-at) / szabályok értelemben @possessive-ending
    formal-links.5:
      say: M [ a=DEFINITE ] költségek=cost-noun+PLURAL szempontjából=in-terms-of@formal-link-with(szempontjából) | S a=DEFINITE két=two lehetőség=option közötti=between különbség=difference | C elhanyagolható=negligible .
      also: (M S C)
    story.1:
      say: S Nina=nina jelentése=report | V kimutatta=show:kimutat , | L2 hogy=that-clause | S2 a=DEFINITE vad=wild növényzet=vegetation eltávolítása=removal | C2 káros=detrimental | M2 a=DEFINITE város=town méheire=bee+PLURAL+to .
      clauses: 2=O
    story.2:
      say: M ezekre=this+PLURAL az=DEFINITE eredményekre=result+PLURAL tekintettel=in-view-of | O@focus-before-verb egy=INDEFINITE olyan=such:olyan rét=meadow létrehozását=create+VERBAL_NOUN | V@verb-after-focus javaslom=recommend:javasol+i , | P2 ahol=where-link>where | V2@verb-before-new-subject virulhatnak=flourish+can | S2 a=DEFINITE vadvirágok=wildflower+PLURAL .
      clauses: 2=in-O
    story.3:
      say: M anyagi=financial korlátok=constraint+PLURAL miatt=owing-to | S a=DEFINITE város=town | O@focus-before-verb csak=only egy=INDEFINITE díjat=prize | V@verb-after-focus tudott=can | Vb felajánlani=offer | R a=DEFINITE legtöbb=most méhet=bee vonzó=attract+PARTICIPLE kertnek=garden+for .
    story.4:
      say: T negyven=forty kert=garden módszeres=methodical ellenőrzése=inspection után=after | S a=DEFINITE zsűritagok=judge-contest+PLURAL | V bejelentették=announce | O a=DEFINITE döntésüket=decision+their .
    story.5:
      say: S a=DEFINITE győztes=winner | C@focus-before-verb Omar=omar | V@verb-after-focus lett=become>be , | S2 aki=RELATIVE | T2 április=april óta=since | M2 egyszerűen=simply | V2 elfelejtette=forget | V2b lenyírni=cut:lenyír | O2 a=DEFINITE füvet=grass .
      clauses: 2=in-C
  questions:
    - Miért nem hozott létre rétet a város? | Nem volt rá pénze. | Nem volt rá területe. | Kételkedett a jelentésben.
    - Miért nyert Omar? | Nem nyírta le a füvet. | Rózsákat ültetett. | Méheket vett.

careful-claims:
  title: Óvatos állítások
  patterns:
    tendencies-and-appearances:
      name: Hajlam és látszat
      shape:
        - S hajlamos Vb+ni
        - úgy tűnik , hogy …
      notes: tendency-with(hajlamos) tendency-with(általában) seeming-with(úgy_tűnik)
    partial-denial:
      name: Részleges tagadás
      shape:
        - S nem feltétlenül C
        - nem minden C
        - nem arról van szó , hogy …
      notes: partial-denial-with(nem_feltétlenül) negation-before-denied
      forms: nem mindig, nem minden, nem teljesen
  sentences:
    tendencies-and-appearances.1:
      say: S az=DEFINITE ülőmunkát=job:ülőmunka+sedentary végző=do:végez+PARTICIPLE emberek=people | C hajlamosak=tend+PLURAL@tendency-with(hajlamos) | M [ a=DEFINITE ] hátfájásra=pain:hátfájás+back-body és=and [ a=DEFINITE ] fáradtságra=fatigue .
      also:
        - S M C / C M S
        - az ülőmunkát végző emberek hajlamosak a fáradtságra és a hátfájásra.
      not: hajlamosak > hajlamos @adjective-agrees / hajlamosak vannak @no-verb-be / hajlamosek @vowel-harmony
    tendencies-and-appearances.2:
      say: M@verb-partner-position úgy=thus:úgy | V tűnik=seem@seeming-with(úgy_tűnik) , | L2 [ hogy=that-clause ] | S2 az=DEFINITE új=new gyógyszer=medicine | M2@focus-before-verb komoly=serious mellékhatások=side-effect+PLURAL nélkül=without | V2@verb-after-focus enyhíti=alleviate | O2 a=DEFINITE fájdalmat=pain .
      clauses: 2=S
      also: M V , L2 S2 (M2 V2 O2) / S2 , M V , L2 (M2 V2 O2) / M V , L2 M2 V2 (S2 O2)
      not: úgy tűnik > olyan tűnik / azt tűnik / úgy tűnnek @fixed-expression(úgy_tűnik)
    tendencies-and-appearances.3:
      say: C hajlamos=tend@tendency-with(hajlamos) | V vagyok=be+i | O [ a=DEFINITE ] megérzéseimben=intuition+PLURAL+my | Vb bízni=trust+INFINITIVE , | L2 amikor=when-link | M2@focus-before-verb gyorsan=quickly | V2@verb-after-focus kell=must | V2b döntenem=decide+i .
      also: C V (O Vb) , L2 M2 (V2 V2b) / L2 M2 (V2 V2b) , C V (O Vb)
      not: bízni > bízom / bízva / bízik @verb-form-after(hajlamos,INFINITIVE)
    tendencies-and-appearances.4:
      say: M@verb-partner-position úgy=thus:úgy | V tűnik=seem@seeming-with(úgy_tűnik) , | L2 [ hogy=that-clause ] | S2 ez=this a=DEFINITE festmény=painting | O2@focus-before-verb egy=INDEFINITE mezőről=field+from visszatérő=return+PARTICIPLE parasztcsaládot=family:parasztcsalád+peasant | V2@verb-after-focus ábrázol=portray .
      clauses: 2=S
      also: M V , L2 O2 V2 S2 / S2 , M V , L2 O2 V2
    tendencies-and-appearances.5:
      say: S a=DEFINITE diákok=student:diák+PLURAL | C hajlamosabbak=tend+COMPARATIVE>likely+more@tendency-with(hajlamos) | V álmodozni=daydream+INFINITIVE , | L2 amikor=when-link | S2 a=DEFINITE tanórák=lesson+PLURAL | C2 hosszúak=long+PLURAL és=and egyhangúak=monotonous+PLURAL .
      also:
        - (S C-V) , L2 (S2 C2) / L2 (S2 C2) , (S C-V)
        - a diákok hajlamosabbak álmodozni, amikor a tanórák egyhangúak és hosszúak.
    partial-denial.1:
      say: S a=DEFINITE drága=expensive anyagok=material+PLURAL | X nem=not feltétlenül=necessarily@partial-denial-with(nem_feltétlenül) | C tartósabbak=durable+COMPARATIVE , | M mint=than az=DEFINITE olcsók=cheap+PLURAL .
      also: X C S , M
      not: nem feltétlenül > ne feltétlenül / nincs feltétlenül / semmi feltétlenül @partial-denial-with(nem_feltétlenül)
    partial-denial.2:
      say: X@negation-before-denied nem=not | M@focus-before-verb arról=that+about@partial-denial-with(nem_arról_van_szó) | V@verb-after-focus van=be szó=word , | L2 hogy=that-clause | C2 cinikus=cynical | V2 vagyok=be+i , | X3 csak=only>simply | O3@focus-before-verb hiteles=credible bizonyítékra=evidence | V3@verb-after-focus van=exist>need | S3@verb-partner-position szükségem=necessity+my>need+i .
      clauses: 2=C 3=main
      also:
        - X M V , L2 C2 V2 , X3 S3 V3 O3
    partial-denial.3:
      say: S@subject-before-complement nem=not@partial-denial-with(nem_minden) minden=everything | C etikus=ethical , | O2 amit=RELATIVE+ACCUSATIVE | S2 egy=INDEFINITE cég=company | M2 jogszerűen=legally | V2 megtehet=do:megtesz+can .
      clauses: 2=in-S
      also: S C , O2 (S2 M2 V2) / S , O2 (S2 M2 V2) , C
      not: nem minden > ne minden / nincs minden @partial-denial-with(nem_minden) / nem mindent @subject-case(NOMINATIVE)
    partial-denial.4:
      say: X nem=not | V vagyunk=be+we | M teljesen=entirely@partial-denial-with(nem_teljesen) | C meggyőződve=convinced:meggyőződik+CONVERB | Mb [ arról=that+about ] , | L2 hogy=that-clause | S2 az=DEFINITE előnyök=advantage+PLURAL | V2 felülmúlják=outweigh | O2 a=DEFINITE hátrányokat=drawback+PLURAL .
      clauses: 2=O
      also: (X V (M C Mb) / X M V (C Mb) / Mb X (V M) C) , L2 (S2 V2 O2 / V2 S2 O2 / O2 V2 S2)
    partial-denial.5:
      say: S a=DEFINITE legfelkészültebb=knowledgeable+SUPERLATIVE szakértők=expert+PLURAL | X nem=not | T mindig=always@partial-denial-with(nem_mindig) | C a=DEFINITE legjobb=good+SUPERLATIVE tanárok=teacher+PLURAL .
      also: X T S C
      not: nem mindig > nincs mindig / ne mindig @partial-denial-with(nem_mindig) / nem vannak mindig @no-verb-be
    story.1:
      say: S Leó=leo | M@focus-before-verb szorongva=apprehensive:szorong+CONVERB | V@verb-after-focus kérte=ask-request:kikér | Vb ki=ask-request:kikér+PART | O Sára=sara őszinte=candid véleményét=opinion | Mb regénye=novel+his első=first fejezetéről=chapter+about .
    story.2:
      say: X@negation-before-denied nem=not | M@focus-before-verb arról=that+about | V@verb-after-focus van=be szó=word , | L2 hogy=that-clause | C2 rossz=bad | S2 a=DEFINITE fejezet=chapter , | L3 de=but | S3 a=DEFINITE hősnőd=heroine+your | C3 hajlamos=tend | C3b borzasztóan=terribly gúnyos=sarcastic | V3 lenni=be .
      clauses: 2=C 3=main
    story.3:
      say: S ez=this>that | X nem=not feltétlenül=necessarily | C jellemhiba=flaw , | L2 hiszen=because:hiszen | T2 mindennap=every+day | O2 életeket=life+PLURAL is=also | V2@verb-after-object ment=save:ment+she .
    story.4:
      say: S Sára=sara | V folytatta=continue | O az=DEFINITE olvasást=read+VERBAL_NOUN , | L2 és=and | V2 felfedezte=discover , | L3 hogy=that-clause | E3 a=DEFINITE hősnőnek=heroine+DATIVE | V3 van=exist>have | S3 egy=INDEFINITE feledékeny=forgetful , gitáros=guitar+with férje=husband+her .
      clauses: 2=main 3=O2
    story.5:
      say: X jobban_belegondolva=on-reflection | C nagyon=very éles_szemű=perceptive , mérhetetlen=immense türelmű=patience+with nőnek=woman+DATIVE | V tűnik=seem+she .
  questions:
    - Mit kifogásol először Sára? | A hősnő gúnyosságát. | A lassú cselekményt. | A hosszú leírásokat.
    - Miért gondolja meg magát Sára? | Magára ismer. | Leó átírja a fejezetet. | Omar megdicséri a könyvet.

negotiating:
  title: Tárgyalás
  patterns:
    setting-terms:
      name: A megállapodás feltételei
      shape:
        - azzal a feltétellel V , hogy …
        - V , feltéve , hogy …
      notes: provided-with(azzal_a_feltétellel) provided-with(feltéve) focus-before-verb
    taking-precautions:
      name: Óvintézkedések
      shape:
        - V , hátha V
        - V , különben V
      notes: in-case-with(hátha) in-case-with(arra_az_esetre) otherwise-with(különben)
  sentences:
    setting-terms.1:
      say: M@focus-before-verb azzal_a_feltétellel=on-condition-that@provided-with(azzal_a_feltétellel) | V@verb-after-focus írjuk=sign+we | Vb alá=sign+PART | O a=DEFINITE szerződést=contract , | L2 hogy=that-clause | V2 megjavítja=repair+you+POLITE | O2 a=DEFINITE vízvezetéket=plumbing .
      also:
        - (M-V-Vb O) , L2 (V2 O2)
        - aláírjuk a szerződést azzal a feltétellel, hogy megjavítja a vízvezetéket.
        - a szerződést aláírjuk azzal a feltétellel, hogy megjavítja a vízvezetéket.
        - aláírjuk a szerződést azzal a feltétellel, hogy a vízvezetéket megjavítja.
        - azzal a feltétellel, hogy megjavítja a vízvezetéket, aláírjuk a szerződést.
      not: hogy megjavítja > mert megjavítja @fixed-pair(azzal_a_feltétellel,hogy) / hogy megjavítani @verb-agrees / hogy megjavít @verb-marks-definite-object
    setting-terms.2:
      say: V cserélek=swap+i | M veled=you+with | O műszakot=shift , | L2 feltéve=provided-that@provided-with(feltéve) , hogy=that-clause | T2@verb-partner-position előre=beforehand | V2 szólsz=tell:szól+you | R2 a=DEFINITE vezetőnek=manager+DATIVE .
      also: (V (M O) / O V M) , L2 (T2 V2 R2) / L2 (T2 V2 R2) , (V (M O) / O V M)
      not: feltéve , hogy > feltéve , mint / feltéve , mert / hogy feltéve @fixed-pair(feltéve,hogy)
    setting-terms.3:
      say: S a=DEFINITE látogatók=visitor+PLURAL | M@focus-before-verb azzal_a_feltétellel=on-condition-that@provided-with(azzal_a_feltétellel) | V@verb-after-focus léphetnek=enter+may-allowed | Vb be=enter+PART | P a=DEFINITE laboratóriumba=laboratory+into , | L2 hogy=that-clause | V2 betartják=comply+they | O2 a=DEFINITE biztonsági=safety szabályokat=rule+PLURAL .
      also:
        - (S M-V-Vb P) , L2 (V2 O2)
        - a látogatók beléphetnek a laboratóriumba azzal a feltétellel, hogy betartják a biztonsági szabályokat.
        - a látogatók beléphetnek a laboratóriumba azzal a feltétellel, hogy a biztonsági szabályokat betartják.
        - (S M-V P) , L2 (V2 O2) ~Vb
    setting-terms.4:
      say: M@focus-before-verb azzal_a_feltétellel=on-condition-that@provided-with(azzal_a_feltétellel) | V@verb-after-focus hagyta=bequeath:hagy+she | O [ a=DEFINITE ] házát=house+her | R a=DEFINITE városra=town+to , | L2 hogy=that-clause | C2 könyvtár=library | V2 legyen=become+SUBJUNCTIVE | M2 [ belőle=it+from ] .
      also: (M V (O R) / O M V R) , L2 C2 V2 M2 / (O R-V) M , L2 C2 V2 M2
    setting-terms.5:
      say: S a=DEFINITE bank=bank | V finanszírozza=finance-verb | O a=DEFINITE projektet=project , | L2 feltéve=provided-that@provided-with(feltéve) , hogy=that-clause | S2@focus-before-verb [ egy=INDEFINITE ] tapasztalt=experienced mérnök=engineer | V2@verb-after-focus felügyeli=oversee+it .
      also: (S V O) , L2 S2 V2 / L2 S2 V2 , (S V O) / L2 S2 V2 O , S V
      not: feltéve , hogy > feltéve , mint / feltéve , amit / hogy feltéve @fixed-pair(feltéve,hogy)
    taking-precautions.1:
      say: V őrizzen=keep:megőriz+IMPERATIVE+POLITE | Vb meg=keep:megőriz+PART | O egy=INDEFINITE példányt=copy | M a=DEFINITE megállapodásból=agreement+from | Mb arra=that+to>in-case az=DEFINITE esetre=case>in-case@in-case-with(arra_az_esetre) , | L2 ha=if>in-case | S2 a=DEFINITE kivitelező=contractor | V2 meggondolná=change-mind+CONDITIONAL magát=self .
      also: (V Vb (O M) / M V Vb O / (O M) V Vb) Mb , L2 (S2 V2) / Mb , L2 (S2 V2) , V Vb (O M)
    taking-precautions.2:
      say: T ma=today | Vc meg=confirm+PART | V kell=must | Vb erősítenünk=confirm+we | O a=DEFINITE foglalást=booking , | L2 különben=otherwise@otherwise-with(különben) | V2 elveszítjük=forfeit+we | O2 a=DEFINITE foglalót=deposit .
      clauses: 2=main
      also:
        - (T Vc-V-Vb O) , L2 (V2 O2)
        - ma kell megerősítenünk a foglalást, különben elveszítjük a foglalót.
        - a foglalást ma kell megerősítenünk, különben elveszítjük a foglalót.
      not: különben > külön @word-for-this-sense(különben,külön) / különösen @word-for-this-sense(különben,különösen) / hacsak @otherwise-with(különben)
    taking-precautions.3:
      say: V hoztam=bring+i | O néhány=a-few mintát=sample , | L2 hátha=in-case@in-case-with(hátha) | S2 az=DEFINITE ügyfelek=client+PLURAL | V2c össze=compare+PART | V2 akarják=want | V2b hasonlítani=compare | O2 a=DEFINITE színeket=color+PLURAL .
      also: (V O) , L2 (S2 V2c-V2-V2b O2)
      not: hátha > mintha @word-for-this-sense(hátha,mintha) / esetben / hacsak @in-case-with(hátha)
    taking-precautions.4:
      say: P ezen=this+on a=DEFINITE piacon=market+at | V@main-verb-before-helper alkudoznod=haggle+you | Vb@helper-after-verb kell=must , | L2 különben=otherwise@otherwise-with(különben) | O2@focus-before-verb kétszer=twice annyit=much:annyi+as | V2@verb-after-focus fizetsz=pay+you .
      clauses: 2=main
      also: V Vb P , L2 O2 V2
      not: különben > külön @word-for-this-sense(különben,külön) / különösen @word-for-this-sense(különben,különösen) / hacsak @otherwise-with(különben)
    taking-precautions.5:
      say: X [ kérem=please ] , | M@focus-before-verb világosan=clearly:világosan | V@verb-after-focus fogalmazzák=formulate+IMPERATIVE+POLITE | Vb meg=formulate+PART | O [ a=DEFINITE ] követelményeiket=requirement+PLURAL+your , | L2 különben=otherwise@otherwise-with(különben) | T2 kezdettől=outset+from [ fogva=since:fogva ] | S2@verb-partner-position félreértések=misunderstanding+PLURAL | V2 lesznek=exist+FUTURE .
      clauses: 2=main
      also:
        - X , (M V-Vb O) , L2 (T2 (S2 V2))
        - ((M V-Vb O) , X / V Vb , X , (M O)) , L2 (T2 (S2 V2))
    story.1:
      say: S Mia=mia | Vc ki=rent-verb:kibérel+PART | V akarta=want | Vb bérelni=rent-verb:kibérel | O Silva_úr=mr-silva üres=empty műhelyét=workshop , | L2 de=but | V2 félt=fear-verb , | L3 hogy=that-clause | C3 megfizethetetlen=prohibitive | V3 lesz=be+FUTURE | S3 az=DEFINITE ára=price .
      clauses: 2=main 3=O2
    story.2:
      say: M@focus-before-verb gondosan=carefully:gondosan kidolgozott=elaborate beszéddel=speech+with | V@verb-after-focus készült=prepare:készül+she , | L2 hátha=in-case | V2b@verb-partner-position alkudoznia=haggle | V2 kell=must | M2 vele=he+with .
    story.3:
      say: M ingyen=for-free | V használhatja=use+may-allowed+you+it , | Mb azzal_a_feltétellel=on-condition-that , | L2 hogy=that-clause | T2 vasárnaponként=sunday+every | M2@focus-before-verb velem=i+with | V2@verb-after-focus teázik=drink:teázik+tea+you .
    story.4:
      say: Vc meg=let:megenged+PART | V kell=must | Vb engednie=let:megenged+you , | L2 hogy=that-clause | S2@focus-before-verb én=i | V2@verb-after-focus hozzam=bring+SUBJUNCTIVE | O2 a=DEFINITE süteményt=cake:sütemény , | L3 különben=otherwise | X3 nem=not | V3 fogadhatom=accept+can+i | V3b el=accept+PART | O3 az=DEFINITE ajánlatát=offer-noun+your .
      clauses: 2=O 3=main
    story.5:
      say: S@focus-before-verb a=DEFINITE vasárnapi=sunday teázásuk=tea:teázás+their | V@verb-after-focus lett=become | C az=DEFINITE egyetlen=only-adj találkozó=appointment:találkozó , | P2 amelyről=RELATIVE+from | S2 Mia=mia | T2 soha=never | X2 nem=not | V2 késett=late:elkésik | V2b el=late:elkésik+PART .
      clauses: 2=in-C
  questions:
    - Mit kér cserébe Silva úr? | Társaságot vasárnaponként. | Segítséget a kertben. | Csekély bérleti díjat.
    - Mihez ragaszkodik Mia? | Hogy ő hozza a süteményt. | Hogy kifesse a falakat. | Hogy szerződést írjanak alá.

drama:
  title: Drámai fordulatok
  patterns:
    instant-succession:
      name: Egyik esemény rögtön a másik után
      shape:
        - alighogy V , S máris V
        - alig V ki O , máris V
      notes: as-soon-as-with(alighogy) already-with(máris)
      forms: alighogy kinyitottam → alig nyitottam ki
    not-until-then:
      name: Csak akkor, nem korábban
      shape:
        - csak akkor V meg , amikor …
        - csak T után V be
      notes: only-after-with(csak) focus-before-verb verb-partner-position
      forms: rájöttem → csak azután jöttem rá
  sentences:
    instant-succession.1:
      say: L2 alighogy=no-sooner@as-soon-as-with(alighogy) | V2 beszálltunk=climb:beszáll+we | P2 a=DEFINITE kenuba=canoe+into , | S [ az=it ] | T [ máris=already:máris ] | Vb@verb-partner-position süllyedni=sink-verb | V kezdett=begin .
      also: L2 (V2 P2) , S T (Vb V)
      not: alighogy > aligha @word-for-this-sense(alighogy,aligha) / majdnem / nehogy @as-soon-as-with(alighogy)
    instant-succession.2:
      say: L2 alighogy=no-sooner@as-soon-as-with(alighogy) | S2 a=DEFINITE vihar=storm | V2 elérte=reach | O2 a=DEFINITE várost=town , | S a=DEFINITE lámpák=light-lamp+PLURAL | T [ máris=already:máris ] | Vb@verb-partner-position pislákolni=flicker | V kezdtek=begin .
      also:
        - L2 (S2 V2 O2) , (S T-Vb-V) / (S T-Vb-V) , L2 (S2 V2 O2)
        - L2 (S2 V2 O2) , S T V Vb
      not: alighogy > aligha @word-for-this-sense(alighogy,aligha) / hamarabb / nehogy @as-soon-as-with(alighogy)
    instant-succession.3:
      say: M2@focus-before-verb alig=hardly@as-soon-as-with(alig) | V2@verb-after-focus nyitottam=open+i | V2b ki=open+PART | O2 a=DEFINITE kaput=gate , | T [ máris=already:máris ] | V@verb-before-new-subject megtámadott=attack+i | S egy=INDEFINITE ádáz=ferocious liba=goose .
      also: M2 V2 V2b O2 , S T V
    instant-succession.4:
      say: L2 alighogy=no-sooner@as-soon-as-with(alighogy) | V2 megvették=buy:megvesz+they | O2 a=DEFINITE részvényeket=share-stock+PLURAL , | S az=DEFINITE árfolyam=price:árfolyam | T [ máris=already:máris ] | V lezuhant=plummet:lezuhan .
      also: L2 (V2 O2) , (S T-V) / (S T-V) , L2 (V2 O2)
      not: alighogy megvették > aligha megvették @word-for-this-sense(alighogy,aligha) / alighogy megveszik @tense-matches-time / alighogy megvettek @verb-marks-definite-object
    instant-succession.5:
      say: S2 Tom=tom | M2@focus-before-verb alig=barely@as-soon-as-with(alig) | V2@verb-after-focus tette=put:letesz | V2b [ le=put:letesz+PART ] | O2 a=DEFINITE halat=fish | P2 az=DEFINITE asztalra=table+on , | S a=DEFINITE macska=cat | T [ máris=already:máris ] | V lecsapott=pounce | P rá=it+on .
      also: (S2 M2-V2-V2b) (O2 P2) , (S T-V-P)
    not-until-then.1:
      say: T@focus-before-verb csak=only@only-after-with(csak) fizetés=pay+VERBAL_NOUN után=after | V@verb-after-focus jöttem=realize+i | Vb rá=realize+PART , | L2 [ hogy=that-clause ] | C2 milyen=how:milyen naiv=naive | V2 voltam=be+i .
      clauses: 2=O
      not: jöttem rá > rájöttem / rá jöttem @verb-partner-position / jöttem ki @word-for-this-sense(rájön,kijön)
    not-until-then.2:
      say: T@focus-before-verb csak=only@only-after-with(csak) akkor=at-that-time>until | V@verb-after-focus láttuk=see:meglát+we | Vb [ meg=see:meglát+PART ] | O a=DEFINITE vár=castle körvonalait=silhouette+PLURAL , | L2 amikor=when-link>until | V2 feloszlott=clear-disperse | S2 a=DEFINITE köd=fog .
      also:
        - (T-V-Vb O) , L2 (V2 S2) / L2 (V2 S2) , T V Vb O / T , L2 (V2 S2) , V Vb O
        - csak amikor feloszlott a köd, akkor láttuk meg a vár körvonalait.
        - csak amikor a köd feloszlott, akkor láttuk meg a vár körvonalait.
    not-until-then.3:
      say: S az=DEFINITE igazgató=director | T@focus-before-verb csak=only@only-after-with(csak) hosszú=long nyomozás=investigation után=after | V@verb-after-focus ismerte=admit | Vb be=admit+PART , | L2 hogy=that-clause | O2@focus-before-verb kenőpénzt=bribe | V2@verb-after-focus fogadott=take:elfogad | V2b el=take:elfogad+PART .
      clauses: 2=O
      also: T V Vb S , L2 O2 V2 V2b
      not: ismerte be > beismerte / be ismerte @verb-partner-position / ismert be @verb-marks-definite-object
    not-until-then.4:
      say: S ezek=this+PLURAL a=DEFINITE magok=seed+PLURAL | T@focus-before-verb csak=only@only-after-with(csak) akkor=at-that-time>until | V@verb-after-focus csíráznak=sprout | Vb [ ki=sprout+PART ] , | L2 amikor=when-link>until | S2 a=DEFINITE talaj=soil | T2 [ már=already ] | C2 elég=enough meleg=warm .
      also: (S T-V-Vb) , L2 (S2 T2 C2 / T2 (S2 C2)) / L2 (S2 T2-C2) , (S T-V-Vb)
      not: csíráznak ki > kicsíráznak / ki csíráznak @verb-partner-position / csírázik ki @verb-agrees
    not-until-then.5:
      say: T@focus-before-verb csak=only@only-after-with(csak) akkor=at-that-time | V@verb-after-focus fogjátok=FUTURE+you-plural | Vb látni=see | O az=DEFINITE egész=whole panorámát=panorama , | L2 amikor=when-link | V2 eléritek=reach+you-plural | O2 a=DEFINITE csúcsot=summit .
      also:
        - (T V (Vb O) / O T V Vb) , L2 (V2 O2) / L2 (V2 O2) , T V (Vb O) / T , L2 (V2 O2) , V Vb O
        - csak amikor eléritek a csúcsot, akkor fogjátok látni az egész panorámát.
    story.1:
      say: L2 alighogy=no-sooner | S2 Leó=leo | P2@verb-partner-position a=DEFINITE hídhoz=bridge+to | V2 ért=reach:ér , | V meglátott=see:meglát+he | O egy=INDEFINITE kis=small:kis kezet=hand | P a=DEFINITE folyóban=river+in .
    story.2:
      say: M ösztönösen=instinctively | P@verb-partner-position a=DEFINITE jeges=icy vízbe=water+into | V@verb-after-focus vetette=plunge+he magát=self , | L2 és=and | M2 elszántan=fiercely | V2 küzdött=fight | O2 a=DEFINITE sodrás=current-water ellen=against .
      clauses: 2=main
    story.3:
      say: L2 csak=only miután=after:miután | V2 visszaúszott=swim:visszaúszik+back+he , | T@focus-before-verb akkor=at-that-time | V@verb-after-focus vette=notice | Vb észre=notice+PART , | L3 hogy=that-clause | O3@focus-before-verb egy=INDEFINITE nagy=large játék_babát=doll:játék_baba | V3@verb-after-focus mentett=rescue | V3b meg=rescue+PART .
      clauses: 3=O
    story.4:
      say: S a=DEFINITE helyzet=situation | C nevetségesnek=ludicrous+DATIVE | V@verb-after-object tűnt=seem , | L2 mígnem=until:mígnem | S2 Sára=sara kislánya=daughter:kislánya+small | M2 könnyek=tear+PLURAL között=among | V2 odafutott=run:odafut | P2 hozzá=he+toward .
    story.5:
      say: T egész=whole>all nap=day | O@focus-before-verb ezt=this>that a=DEFINITE babát=doll | V@verb-after-focus kereste=search+she , | L2 úgyhogy=so:úgyhogy | T2 most=now | S2@focus-before-verb te=you | V2@verb-after-focus vagy=be | C2 a=DEFINITE hőse=hero:hős+her .
      clauses: 2=main
  questions:
    - Mit húzott ki Leó a folyóból? | Egy játék babát. | Egy gyereket. | Egy kutyát.
    - Ki örült a legjobban a mentésnek? | Sára lánya. | Tom húga. | Mia főnöke.

likeness:
  title: Hasonlóság
  patterns:
    imagined-likeness:
      name: Hasonlítás valami elképzelthez
      shape: S úgy V , mintha V+na
      notes: as-if-with(mintha) verb-form-after(mintha,CONDITIONAL)
      forms: tudja → mintha tudná → mintha tudta volna
    drawing-a-parallel:
      name: Párhuzam
      shape: ahogy S V , úgy S is V
      notes: just-as-with(ahogy) fixed-pair(ahogy,úgy)
  sentences:
    imagined-likeness.1:
      say: M@focus-before-verb úgy=thus:úgy | V@verb-after-focus beszél=talk:beszél+he | R [ a=DEFINITE ] kollégáival=colleague+PLURAL+his+with , | L2 mintha=as-if@as-if-with(mintha) | C2 [ a=DEFINITE ] beosztottjai=subordinate+PLURAL+his | V2 lennének=be+CONDITIONAL+they .
      also: R M V , L2 C2 V2
      not: lennének > vannak / legyenek @verb-form-after(mintha,CONDITIONAL) / lenne @verb-agrees
    imagined-likeness.2:
      say: M önelégülten=smugly | V mosolygott=smile+she , | L2 mintha=as-if@as-if-with(mintha) | T2 kezdettől=beginning+from [ fogva=since:fogva ] | V2 tudta=know volna=CONDITIONAL | O2 a=DEFINITE választ=answer-noun .
      also: (M V) , L2 (T2 V2 O2)
    imagined-likeness.3:
      say: M miért=why | V nézel=look+you | O rám=i+at | Mb úgy=thus:úgy , | L2 mintha=as-if@as-if-with(mintha) | O2 valami=something tapintatlant=insensitive | V2 mondtam=say+i volna=CONDITIONAL ?
      also: M V (O Mb) , L2 (O2 V2)
      not: mondtam volna > mondjak @verb-form-after(mintha,CONDITIONAL) / mondanék volna @verb-form-before(volna,PAST) / mondtam volnék @word-never-changes(volna)
    imagined-likeness.4:
      say: S a=DEFINITE régi=old mosógép=washing-machine | M@focus-before-verb úgy=thus:úgy | V@verb-after-focus dübörög=rumble , | L2 mintha=as-if@as-if-with(mintha) | S2@focus-before-verb [ egy=INDEFINITE ] vonat=train | V2@verb-after-focus haladna=pass:áthalad+CONDITIONAL | V2b át=pass:áthalad+PART | P2 a=DEFINITE konyhán=kitchen+through .
      also:
        - (S M-V) , L2 (S2 V2 (V2b P2) / P2 S2 V2 V2b)
        - a régi mosógép úgy dübörög, mintha egy vonat áthaladna a konyhán.
      not: haladna > halad / haladjon / haladni @verb-form-after(mintha,CONDITIONAL)
    imagined-likeness.5:
      say: M@focus-before-verb úgy=thus:úgy | V@verb-after-focus használjuk=use+we | O a=DEFINITE vizet=water , | L2 mintha=as-if@as-if-with(mintha) | S2 [ a=DEFINITE ] bolygónk=planet+our erőforrásai=resource+PLURAL | C2 korlátlanok=limitless+PLURAL | V2 lennének=be+CONDITIONAL .
      also: (M-V O) , L2 (S2 C2-V2)
    drawing-a-parallel.1:
      say: L2 ahogy=just-as@just-as-with(ahogy) | E2 a=DEFINITE futónak=runner+DATIVE | S2@focus-before-verb állóképesség=stamina | V2@verb-after-focus kell=need:kell , | L@correlative-opens-main(úgy) úgy=thus:úgy | E az=DEFINITE írónak=writer+DATIVE | S@focus-last türelem=patience .
      notes: repeat-left-out
      also: L2 E2 V2 S2 , L E S / L2 E2 S2 , L (E (S V2) / V2 E S) / E L V2 S , L2 E2 S2
      not: úgy > olyan / annál / mint @fixed-pair(ahogy,úgy)
    drawing-a-parallel.2:
      say: L2 ahogy=just-as@just-as-with(ahogy) | S2 egy=INDEFINITE dal=song | O2@focus-before-verb emlékeket=memory-recollection+PLURAL | V2@verb-after-focus idézhet=evoke+can | V2b fel=evoke+PART , | L@correlative-opens-main(úgy) úgy=thus:úgy | S@focus-last egy=INDEFINITE ismerős=familiar illat=smell-noun:illat is=also .
      notes: repeat-left-out
      also:
        - L2 S2 V2 V2b O2 , L S / L2 S2 , L S O2 V2 V2b
        - ahogy egy dal felidézhet emlékeket, úgy egy ismerős illat is.
        - ahogy egy dal, úgy egy ismerős illat is felidézhet emlékeket.
        - S O2 V2 V2b , L2 S2 ~L
    drawing-a-parallel.3:
      say: L2 ahogy=just-as@just-as-with(ahogy) | S2 az=DEFINITE élősködők=parasite+PLURAL | V2 gyengítik=weaken | O2 a=DEFINITE fát=tree , | L@correlative-opens-main(úgy) úgy=thus:úgy | V@verb-before-object gyengíti=weaken | S a=DEFINITE megtévesztés=deceit | O a=DEFINITE barátságot=friendship .
      also:
        - L2 (S2 V2 O2) , (L (V S O) / S L V O) / (S L-V O) , L2 (S2 V2 O2)
        - L2 S2 V2 O2 , L S O ~V
        - (S L-V O) , L2 S2 O2 ~V2
      not: ahogy > hogyan @word-for-this-sense(ahogy,hogyan) / mintha @word-for-this-sense(ahogy,mintha) / amilyen @fixed-pair(ahogy,úgy)
    drawing-a-parallel.4:
      say: L2 ahogy=just-as@just-as-with(ahogy) | S2 én=i | V2 tanultam=learn:tanul | P2 [ az=DEFINITE ] elődömtől=predecessor+my+from , | L@correlative-opens-main(úgy) úgy=thus:úgy | V fog=FUTURE | S ön=you+POLITE [ is=also ] | Vb tanulni=learn:tanul | P tőlem=i+from .
      also: L2 S2 (V2 P2) , (L V (S Vb P) / L S (Vb V P / P V Vb / V Vb P) / S L V (Vb P)) / S L V (Vb P) , L2 S2 (V2 P2)
      not: úgy > olyan / annál / mint @fixed-pair(ahogy,úgy)
    drawing-a-parallel.5:
      say: S a=DEFINITE gyerekek=child+PLURAL | M@focus-before-verb úgy=thus:úgy | V@verb-after-focus igénylik=need:igényel>rely | O [ a=DEFINITE ] szüleik=parent+PLURAL+their megnyugtató=reassure+PARTICIPLE>reassurance szavait=word+PLURAL , | L2 ahogy=just-as@just-as-with(ahogy) | S2 a=DEFINITE növények=plant+PLURAL | O2 a=DEFINITE fényt=light .
      notes: repeat-left-out
      also: (S M-V O) , L2 S2 O2 / L2 S2 O2 , (S M-V) O / L2 S2 V O2 , M S O
    story.1:
      say: S Tom=tom új=new tanulója=apprentice | M@focus-before-verb úgy=thus:úgy | V@verb-after-focus bámulta=stare | O az=DEFINITE odaégetett=burn+PARTICIPLE szószt=sauce , | L2 mintha=as-if | V2 véget=end>end-verb ért=reach:ér>end-verb volna=CONDITIONAL | S2 a=DEFINITE világ=world .
    story.2:
      say: L2 ahogy=just-as | S2 a=DEFINITE gyerek=child | M2@focus-before-verb az=DEFINITE esésekből=fall:esés+PLURAL+from | V2@verb-after-focus tanul=learn | V2b meg=learn+PART | V2c járni=walk:jár , | L@correlative-opens-main(úgy) úgy=thus:úgy | V tanul=learn:tanul | S a=DEFINITE szakács=cook-noun | M a=DEFINITE hibáiból=mistake+PLURAL+from .
    story.3:
      say: V elővett=take-out+he | O egy=INDEFINITE teljesen=completely fekete=black serpenyőt=frying-pan , | L2 és=and | M2@focus-before-verb úgy=thus:úgy | V2@verb-after-focus tartotta=hold+it , | L3 mintha=as-if | C3 értékes=precious drágakő=gem | V3 volna=be+CONDITIONAL .
      clauses: 2=main 3=under-2
    story.4:
      say: O ezt=this | M szakácsként=cook-noun+as | T@focus-before-verb az=DEFINITE első=first napomon=day+my+on | V@verb-after-focus égettem=burn+i | Vb oda=burn+PART , | L2 és=and | E2 a=DEFINITE tűzoltóknak=firefighter+PLURAL | T2@focus-before-verb kétszer=twice | V2@verb-after-focus kellett=must | V2b kijönniük=come:kijön .
      clauses: 2=main
    story.5:
      say: S a=DEFINITE lány=woman:lány>she | V nevetett=laugh , | L2 és=and | V2 újrakezdte=begin:újrakezd+again , | T3 most=now | L3 pedig=and:pedig | S3@focus-before-verb két=two fekete=black serpenyő=frying-pan | V3@verb-after-focus lóg=hang | P3 a=DEFINITE tűzhely=stove fölött=over .
      clauses: 2=main 3=main
  questions:
    - Miért keseredett el a tanuló? | Odaégetett egy szószt. | Eltört egy tányért. | Tom rákiabált.
    - Ki tette tönkre a régi serpenyőt? | Tom. | Omar. | Nina.

degrees:
  title: Fokozatok
  patterns:
    even-less-likely:
      name: Ami még kevésbé jöhet szóba
      shape: S még O sem V , nemhogy …
      notes: let-alone-with(nemhogy) negation-with(sem)
      forms: is + nem → sem
    correcting-an-impression:
      name: Téves benyomás helyesbítése
      shape:
        - S korántsem C , sőt V
        - S nem annyira C , mint inkább Cb
      notes: far-from-with(korántsem) not-so-much-with(nem_annyira)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | O [ még=even:még ] egy=INDEFINITE tojást=egg is=even:is | M@focus-before-verb alig=barely | V@verb-after-focus tud=can | Vb megfőzni=boil , | L2 nemhogy=let-alone@let-alone-with(nemhogy) | O2@focus-last egy=INDEFINITE bonyolult=elaborate:bonyolult vacsorát=dinner .
      notes: repeat-left-out
      also:
        - (S O M-V-Vb) , L2 O2 / S L2 O2 , O M V Vb
        - Omar alig tud megfőzni egy tojást, nemhogy egy bonyolult vacsorát.
      not: nemhogy > nehogy @word-for-this-sense(nemhogy,nehogy) / alighogy / hanem @let-alone-with(nemhogy)
    even-less-likely.2:
      say: O@emphasis-first [ még=even:még ] a=DEFINITE szinopszist=synopsis | V sincs=exist+not+also>have+not | S időm=time+my | Vb elolvasni=read:elolvas , | L2 nemhogy=let-alone@let-alone-with(nemhogy) | O2@focus-last az=DEFINITE egész=whole forgatókönyvet=screenplay .
      also: L2 O2 , O V S Vb / O Vb V S , L2 O2
      not: nemhogy > nehogy @word-for-this-sense(nemhogy,nehogy) / mintha / hanem @let-alone-with(nemhogy)
    even-less-likely.3:
      say: O@emphasis-first [ még=even:még ] egy=INDEFINITE külvárosi=suburban lakást=apartment | X sem=not:sem | V engedhetünk=afford+can+we | Vb meg=afford+PART | R magunknak=self+DATIVE>afford , | L2 nemhogy=let-alone@let-alone-with(nemhogy) | O2@focus-last egy=INDEFINITE vízparti=waterfront házat=house .
      also: O X V R Vb , L2 O2 / L2 O2 , O X V (Vb R)
    even-less-likely.4:
      say: S [ még=even:még ] egy=INDEFINITE profi=professional-noun | X sem=not:sem | V tudna=can+CONDITIONAL | M ilyen=such pontossággal=precision+with | Vb dolgozni=work , | L2 nemhogy=let-alone@let-alone-with(nemhogy) | S2@focus-last egy=INDEFINITE amatőr=amateur .
      also: (S X V (M Vb) / M S X V Vb) , L2 S2 / L2 S2 , S X V (M Vb)
      not: sem tudna > is nem tudna @contraction(is,nem) / sem nem tudna @single-negative(sem) / ne tudna @negation-with(sem)
    even-less-likely.5:
      say: T soha=never | X nem=not | V mutatott=show:mutat+he | O megbánást=remorse , | L2 nemhogy=let-alone@let-alone-with(nemhogy) | V2 bocsánatot=sorry>apologize kért=ask-for>apologize volna=CONDITIONAL | M2 [ a=DEFINITE ] megbocsáthatatlan=inexcusable viselkedéséért=behavior+his+for .
      also: (T X-V O) , L2 (V2 M2)
    correcting-an-impression.1:
      say: S a=DEFINITE falusiak=villager+PLURAL | X korántsem=far-from@far-from-with(korántsem) | V voltak=be | C ellenségesek=hostile+PLURAL , | L2 [ sőt=even:sőt ] | V2 meghívtak=invite | O2 minket=we+ACCUSATIVE , | L3 hogy=so-that | V3 együnk=eat+SUBJUNCTIVE+we>share+meal | M3 velük=they+with>their .
      clauses: 2=main 3=under-2
      also: (S X-V-C) , L2 V2 O2 , L3 (V3 M3)
      not: korántsem voltak > korántsem nem voltak @single-negative(korántsem) / messze voltak @far-from-with(korántsem) / korántsem volt @verb-agrees
    correcting-an-impression.2:
      say: S ennek=this+of a=DEFINITE gyűrűnek=ring+of az=DEFINITE értéke=value | X nem=not | C annyira=so-degree:annyira@not-so-much-with(nem_annyira) anyagi=financial , | L@fixed-pair(annyira,mint) mint=as | Cb inkább=rather:inkább érzelmi=sentimental .
      also:
        - ennek a gyűrűnek az értéke inkább érzelmi, mint anyagi.
        - X C S , L Cb / X C , L Cb S
        - ennek a gyűrűnek az értéke nem annyira anyagi, mint érzelmi.
        - ennek a gyűrűnek nem annyira anyagi, mint inkább érzelmi az értéke.
        - ennek a gyűrűnek nem annyira anyagi, mint érzelmi az értéke.
      not: mint inkább > hogy inkább / vagy inkább / mintha inkább @fixed-pair(annyira,mint)
    correcting-an-impression.3:
      say: S ezek=this+PLURAL a=DEFINITE bürokratikus=bureaucratic eljárások=procedure+PLURAL | X korántsem=far-from@far-from-with(korántsem) | V takarítanak=save-economize | Vb meg=save-economize+PART | O időt=time , | L2 sőt=even:sőt | M2 rendkívül=enormously | V2 megnehezítik=complicate | O2 [ a=DEFINITE ] munkánkat=work-noun+our .
      clauses: 2=main
      also: S X (V Vb O / O V Vb) , L2 (M2-V2 O2)
    correcting-an-impression.4:
      say: S [ a=DEFINITE ] sikere=success+her | X@negation-before-denied nem=not | M@focus-before-verb annyira=so-degree:annyira@not-so-much-with(nem_annyira) [ a=DEFINITE ] szerencséből=luck+from | V@verb-after-focus fakad=come:fakad , | L@fixed-pair(annyira,mint) mint=as | Mb@focus-last inkább=rather:inkább [ a=DEFINITE ] lelkiismeretes=conscientious munkából=work-noun+from .
      also:
        - S X M , L Mb V / X M V S , L Mb
        - a sikere nem annyira a szerencséből fakad, mint a lelkiismeretes munkából.
        - a sikere nem annyira a szerencséből, mint a lelkiismeretes munkából fakad.
        - nem annyira a szerencséből fakad a sikere, mint a lelkiismeretes munkából.
        - a sikere inkább a lelkiismeretes munkából fakad, mint a szerencséből.
      not: annyira > annyi @word-for-this-sense(annyira,annyi) / olyan / amennyire @not-so-much-with(nem_annyira)
    correcting-an-impression.5:
      say: S [ a=DEFINITE ] könyve=book+your+POLITE | X korántsem=far-from@far-from-with(korántsem) | C felszínes=superficial , | L2 [ sőt=even:sőt ] | O2@focus-before-verb mély=profound kérdéseket=question+PLURAL | V2@verb-after-focus vet=raise-question | V2b fel=raise-question+PART | M2 az=DEFINITE igazságtalanságról=injustice+about .
      clauses: 2=main
      also: (S X-C) , L2 (O2-V2-V2b M2)
    story.1:
      say: T első=first nyilvános=public előadása=lecture+her előtt=before | S Nina=nina | V@main-verb-before-helper még=even:még kikapcsolódni=relax | X sem=not:sem | Vb tudott=can , | L2 nemhogy=let-alone | V2@focus-last aludni=sleep .
    story.2:
      say: X@negation-before-denied nem=not | M@focus-before-verb annyira=so-degree:annyira a=DEFINITE beszédtől=speech+from>speak | V@verb-after-focus félek=afraid+i , | L@fixed-pair(annyira,mint) mint=as | Mb@focus-last inkább=rather:inkább annak=that+of a=DEFINITE különc=eccentric professzornak=professor+of a=DEFINITE kérdéseitől=question+PLURAL+from .
    story.3:
      say: X@comment-first Nina=nina>her rémületére=dismay+to | S a=DEFINITE professzor=professor | T az=DEFINITE előadás=lecture alatt=during végig=throughout | V a_homlokát_ráncolta=frown , | T2 aztán=then | V2 felemelte=raise | O2 a=DEFINITE kezét=hand+his .
      clauses: 2=main
    story.4:
      say: X korántsem=far-from | V bírálta=criticize+he | O a=DEFINITE kutatását=research+her , | L2 sőt=even:sőt | C2 lényeglátónak=insightful+DATIVE | V2 nevezte=call-name+it , | L3 és=and | O3@verb-partner-position együttműködést=collaborate+VERBAL_NOUN | V3 ajánlott=offer:ajánl .
      clauses: 2=main 3=main
    story.5:
      say: M@focus-before-verb csak=only azért=that+because-of | V@verb-after-focus ráncolta_a_homlokát=frown+he , | L2 mert=because | P2@verb-partner-position a=DEFINITE vonaton=train+on | V2 hagyta=leave-behind | O2 a=DEFINITE szemüvegét=glasses+his .
  questions:
    - Mit ajánlott fel a professzor? | Hogy együtt dolgozik Ninával. | Hogy kiadja az előadását. | Hogy kijavítja a hibáit.
    - Miért ráncolta a homlokát a professzor? | Nem volt nála a szemüvege. | Nem hallott jól. | Fájt a feje.
