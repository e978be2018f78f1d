understatement:
  title: తగ్గించి చెప్పడం
  patterns:
    double-negative:
      name: వ్యతిరేకాన్ని కాదని అవుననడం
      shape:
        - S C ఏమీ కాదు
        - S V+కపోలేదు
      notes: double-negative negation-last
      forms:
        - సాధ్యం → అసాధ్యం కాదు
        - ఉంది → లేకపోలేదు
    dry-irony:
      name: సున్నితమైన వ్యంగ్యం
      shape:
        - S C ఏమీ కాదు
        - S C అనలేం
      notes: understatement-with(ఏమీ_కాదు) understatement-with(అనలేం) understatement-with(తప్ప_అన్నీ)
  sentences:
    double-negative.1:
      say: T2 ఏడాదిలో=year:ఏడాది+in ఈ=this సమయంలో=time+in | S2 ధరలు=price+PLURAL | V2 హెచ్చుతగ్గులకు_లోనవడం=fluctuate+VERBAL_NOUN | C అసాధారణం=unusual | X [ ఏమీ=EMPHASIS ] కాదు=not@double-negative .
      clauses: 2=S
      also:
        - S2 T2 V2 C X
        - ఏడాదిలో ఈ సమయంలో ధరలు హెచ్చుతగ్గులకు లోనవడం ఏమీ అసాధారణం కాదు.
      not: కాదు > లేదు @word-for-this-sense(కాదు,లేదు) / వద్దు @word-for-this-sense(కాదు,వద్దు) / అవును @negative-concord(ఏమీ)
    double-negative.2:
      say: P మీ=your:మీ ప్రతిపాదనలో=proposal+in | S పస=merit | V లేకపోలేదు=lack+not@double-negative , | L2 కానీ=but | E2 [ దానికి=it+DATIVE ] | S2 మరింత=more:మరింత వాస్తవికమైన=realistic బడ్జెట్=budget | V2 కావాలి=need .
      clauses: 2=main
      also: (P S) V , L2 (E2 S2) V2
      not: లేకపోలేదు > లేదు లేదు / లేకపోకాదు / లేని లేదు @fixed-expression(లేకపోలేదు)
    double-negative.3:
      say: S [ ఆ=that ] రెండు=two కుటుంబాల=family+PLURAL మధ్య=between సయోధ్య=reconciliation | T ఇప్పటికీ=now+even | C అసాధ్యం=impossible | X [ ఏమీ=EMPHASIS ] కాదు=not@double-negative .
      also:
        - T S C X
        - ఆ రెండు కుటుంబాల మధ్య ఇప్పటికీ సయోధ్య అసాధ్యం ఏమీ కాదు.
        - ఆ రెండు కుటుంబాల మధ్య సయోధ్య ఇప్పటికీ ఏమీ అసాధ్యం కాదు.
        - ఇప్పటికీ ఆ రెండు కుటుంబాల మధ్య సయోధ్య ఏమీ అసాధ్యం కాదు.
      not: కాదు > లేదు @word-for-this-sense(కాదు,లేదు) / వద్దు @word-for-this-sense(కాదు,వద్దు) / అవును @negative-concord(ఏమీ)
    double-negative.4:
      say: M2 చదువుకున్న=study+ATTRIBUTIVE>student రోజుల=day+PLURAL>year మీద=on | E2 [ నాకు=i+DATIVE ] | S2 బెంగ=nostalgia | V2 లేదని=exist+not+that-clause>feel+none@double-negative | S [ నేను=i ] | V చెప్పలేను=say+can+not .
      clauses: 2=O
      also:
        - ((M2 E2)-S2-V2 S) V
        - S V , (M2 E2) S2 V2
    double-negative.5:
      say: S ఇంత=so-degree:ఇంత>such కఠినమైన=arduous ప్రయాణంలోని=journey+in ప్రమాదాలు=risk+PLURAL | E మాకు=we+EXCLUSIVE+DATIVE | C తెలియనివి=unaware+PLURAL | X కావు=not+PLURAL@double-negative .
      also: E S C X
    dry-irony.1:
      say: T2 ఒకే=one+EMPHASIS వారంలో=week+in | O2 మూడు=three గొడుగులు=umbrella+PLURAL | V2 పోగొట్టుకోవడం=lose+VERBAL_NOUN | C తిరుగులేని=infallible జ్ఞాపకశక్తికి=memory+DATIVE నిదర్శనం=proof | X [ ఏమీ=hardly-ironic@understatement-with(ఏమీ_కాదు) ] కాదు=not .
      clauses: 2=S
      also:
        - O2 T2 V2 C X
        - ఒకే వారంలో మూడు గొడుగులు పోగొట్టుకోవడం తిరుగులేని జ్ఞాపకశక్తికి ఏమీ నిదర్శనం కాదు.
        - ఒకే వారంలో మూడు గొడుగులు పోగొట్టుకోవడం ఏమీ తిరుగులేని జ్ఞాపకశక్తికి నిదర్శనం కాదు.
      not: ఏమీ కాదు > కాదు ఏమీ @negation-last / ఏమీ అవును @negative-concord(ఏమీ) / ఎవరూ కాదు @word-for-this-sense(ఏమీ,ఎవరూ)
    dry-irony.2:
      say: P2 విమానాశ్రయానికి=airport+DATIVE , హైవేకు=highway+DATIVE మధ్య=between | V2 ఉన్న=be+ATTRIBUTIVE | P మా=our హోటల్లో=hotel+in | S ప్రశాంతత=tranquil:ప్రశాంతత తప్ప=unless>anything-but@understatement-with(తప్ప_అన్నీ) అన్నీ=all | V ఉన్నాయి=exist>be .
      clauses: 2=in-P
      also: హైవేకు, విమానాశ్రయానికి మధ్య ఉన్న మా హోటల్లో ప్రశాంతత తప్ప అన్నీ ఉన్నాయి.
      not: ప్రశాంతత తప్ప > తప్ప ప్రశాంతత @word-after-noun(తప్ప) / ప్రశాంతత తప్పు @word-for-this-sense(తప్ప,తప్పు) / ప్రశాంతత కానీ @word-for-this-sense(తప్ప,కానీ)
    dry-irony.3:
      say: M నీ=your సందేశాన్ని=message+ACCUSATIVE బట్టి_చూస్తే=judging-by , | S క్లుప్తత=brevity | C నీ=your గొప్ప=great-degree బలం=strong-point | X [ ఏమీ=EMPHASIS>exactly@understatement-with(ఏమీ_కాదు) ] కాదు=not .
      also:
        - S , M , C X
        - M , C S X
        - నీ సందేశాన్ని బట్టి చూస్తే, క్లుప్తత ఏమీ నీ గొప్ప బలం కాదు.
    dry-irony.4:
      say: O రెండు=two క్యారెట్లను=carrot+PLURAL+ACCUSATIVE , | Ob [ ఒక=one ] చల్లారిన=cold:చల్లారిన బంగాళాదుంపను=potato+ACCUSATIVE | C ఘనమైన=opulent విందు=dinner:విందు | V అనలేం=call-name+can+not>hardly-ironic@understatement-with(అనలేం) .
      also:
        - Ob , O C V
        - రెండు క్యారెట్లను, చల్లారిన ఒక బంగాళాదుంపను ఘనమైన విందు అనలేం.
      not: అనలేం > అనగలం కాదు / అంటాం లేదు / లేదు అంటాం @negative-in-verb
    dry-irony.5:
      say: M2 సాంకేతిక=technical పరిభాషతో=jargon+with | V2 నిండిన=full | S ఆమె=her వివరణ=explanation | R కొత్తగా_నేర్చుకునేవారికి=beginner+DATIVE | V ఉపయోగపడిందని=helpful+that-clause | X మాత్రం=CONTRAST | Vb అనలేం=say:అనడం+can+not>anything-but@understatement-with(అనలేం) .
      clauses: 2=in-S
      also:
        - R M2 V2 S V X Vb
        - (M2-V2-S R) V Vb ~X
    story.1:
      say: T2 గంటల=hour+PLURAL తరబడి=for-duration:తరబడి | V2 శ్రమించి=painstaking+work+CONVERB , | S ఒమర్=omar | R సారాకు=sara+DATIVE | O పూర్తిగా=completely నల్లబడిన=black+become పుట్టినరోజు=birthday కేకు=cake | V వడ్డించాడు=serve+PAST .
    story.2:
      say: S ఇది=this:ఇది>it | C కళాఖండం=masterpiece | X ఏమీ=hardly-ironic కాదు=not , | L2 కానీ=but | P2 మధ్యలో=middle+in | S2 కాస్త=slightly రుచి=flavor | V2 లేకపోలేదు=lack+not .
      clauses: 2=main
    story.3:
      say: S2 ఒమర్=omar | M2 ఉక్రోషంగా=indignant | O2 ఒక=INDEFINITE ముక్క=slice | V2 కోయబోతే=cut+try+when-link , | S కత్తి=knife | V విరిగిపోయింది=break-intransitive+PAST .
    story.4:
      say: T అంతలో=then:అంతలో , | S2 సారా=sara | T2 వారం=week ముందుగానే=beforehand | V2 ఆర్డర్_చేసిన=order+ATTRIBUTIVE | M వంకపెట్టలేని=impeccable కేకుతో=cake+with | S టామ్=tom | V వచ్చాడు=come+PAST>arrive .
      clauses: 2=in-M
    story.5:
      say: T పదేళ్ళ=ten+year కాపురం=marriage తర్వాత=after | S ఈ=this విపత్తు=calamity | C పూర్తిగా=wholly ఊహించనిది=unexpected | X ఏమీ=EMPHASIS కాదు=not , | Xb బంగారం=dear:బంగారం .
  questions:
    - ఒమర్ ముక్క కోయబోతే ఏమైంది? | కత్తి విరిగిపోయింది. | ప్లేటు పడిపోయింది. | వేలు తెగింది.
    - టామ్ కేకు ఎందుకు తెచ్చాడు? | సారా ఆర్డర్ చేసింది. | ఒమర్ సహాయం అడిగాడు. | రెస్టారెంట్లో మిగిలిపోయింది.

speeches:
  title: ప్రసంగాలు
  patterns:
    rhetorical-question:
      name: జవాబు అక్కర్లేని ప్రశ్న
      shape:
        - … V+నివారు ఎవరు ?
        - … V+ఇ ఏం లాభం ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: రెండు విరుద్ధ విషయాలను సరితూచడం
      shape:
        - S C , S C
        - … V+డానికి కాదు , … V+డానికి
      notes: parallel-halves no-linker-needed
  sentences:
    rhetorical-question.1:
      say: O3 కష్టమైన=difficult పనిని=task+ACCUSATIVE | V3 వాయిదా_వేయాలనే=postpone+that-clause | O2 ప్రలోభానికి=temptation+DATIVE | T2 ఎన్నడూ=never:ఎన్నడూ | V2 లొంగనివారు=succumb+not+people | P మనలో=we:మనం+among | C ఎవరు=who@rhetorical-question ?
      clauses: 2=S 3=in-O2
      also:
        - (P (O3-V3-O2 T2)-V2) C
        - T2 O3 V3 O2 V2 P C
      not: లొంగనివారు > లొంగినవారు @negative-concord(ఎన్నడూ) / లొంగని / లొంగకుండా @form-needed(NOMINALIZER)
    rhetorical-question.2:
      say: O2 వారసత్వంగా_పొందినదంతా=inherit+everything | S2 మనం=we:మనం+INCLUSIVE | V2 దుబారా_చేస్తే=squander+if , | S భావితరాలు=posterity | M మన=we:మనం గురించి=about | O ఏం=what:ఏం@rhetorical-question | V అనుకుంటాయి=think+FUTURE ?
      also:
        - (O2 S2) V2 , (S M) O V
        - (S M) O V , (O2 S2) V2
    rhetorical-question.3:
      say: O3 పని=work-noun | V3 పూర్తి_చేసే=finish+ATTRIBUTIVE | S4 పట్టుదల=tenacity | V4 లేకుండా=without | S2 గొప్ప=great-degree ప్రతిభ=talent | V2 ఉండి=be+CONVERB | C ఏం=what:ఏం@rhetorical-question లాభం=use-benefit ?
      clauses: 3=in-S4
      also: (S2 V2 O3 V3 S4 V4 C / S2 V2 C , O3 V3 S4 V4)
      not: ఏం లాభం > ఎవరు లాభం / ఏం లాభమా / ఏం లాభాన్ని @fixed-expression(ఏం_లాభం)
    rhetorical-question.4:
      say: O2 ఇంత=so-degree:ఇంత>such నిర్దాక్షిణ్యమైన=callous ప్రవర్తనను=behavior+ACCUSATIVE | V2 ఉపేక్షించి=condone+CONVERB [ కూడా=even>nevertheless ] | S [ నేను=i ] | C డాక్టర్‌నని=doctor+FIRST_PERSON+QUOTATIVE | M ఎలా=how@rhetorical-question | V చెప్పుకోగలను=say+self+can>call-name+can ?
      also:
        - (S O2-V2) (C M) V
        - O2 V2 C S M V
    rhetorical-question.5:
      say: S2 శుభ్రమైన=clean నీరు=water:నీరు | M2 మిగతా=other:మిగతా వాటిలాగే=they:అవి+like-similar | C2 [ కేవలం=only:కేవలం ] [ ఒక=INDEFINITE ] సరుకు=commodity | L2 అని=that-clause | S [ మీరు=you-plural ] | M నిజంగా=really | V నమ్ముతున్నారా=believe+QUESTION@rhetorical-question ?
      clauses: 2=O
      also:
        - ((S2 M2)-C2-L2 S M) V
        - (S M) V , (S2 M2) C2 L2
        - శుభ్రమైన నీరు కేవలం మిగతా వాటిలాగే ఒక సరుకు అని మీరు నిజంగా నమ్ముతున్నారా?
      not: సరుకు అని > అని సరుకు @quotative-after-quote(అని) / సరుకు అయి / సరుకు అయ్యే @that-clause-with(అని)
    balanced-opposites.1:
      say: S నమ్మకం=trust-noun | T ఎన్నో=many:ఎన్నో ఏళ్ళలో=year:ఏడు+PLURAL+in | V ఏర్పడుతుంది=build:ఏర్పడటం , | L2 [ కానీ=but ] | T2 క్షణాల్లో=moment+PLURAL+in>second-time@parallel-halves | V2 పోతుంది=lose:పోవడం .
      clauses: 2=main
      also: T S V , L2 T2 V2
      not: పోతుంది > పోగొడుతుంది @transitive-pair(పోవడం,పోగొట్టడం) / పోతాయి / పోతారు @verb-agrees
    balanced-opposites.2:
      say: S కీర్తి=fame | C ఆర్భాటమైనది=loud:ఆర్భాటమైన , | Cb క్షణికమైనది=ephemeral ; | S2 నిజమైన=genuine స్నేహం=friendship@parallel-halves | L2 [ మాత్రం=whereas ] | C2 ప్రశాంతమైనది=quiet , | C2b శాశ్వతమైనది=lasting .
      clauses: 2=main
      also: S (C , Cb / Cb , C) ; S2 L2 (C2 , C2b / C2b , C2)
    balanced-opposites.3:
      say: S2 మనం=we:మనం+INCLUSIVE | V2 వచ్చింది=come+NOMINALIZER | C గతం=past-noun గురించి=about విలపించడానికి=lament+so-that | X కాదు=not@parallel-halves , | Cb భవిష్యత్తు=future కోసం=for సిద్ధపడటానికి=prepare:సిద్ధపడటం+so-that .
      clauses: 2=S
      also: (S2 V2 Cb , C X / C X , Cb S2 V2 / C X S2 V2 , Cb)
      not: కాదు > లేదు @word-for-this-sense(కాదు,లేదు) / లేము @word-for-this-sense(కాదు,లేము) / వద్దు @word-for-this-sense(కాదు,వద్దు)
    balanced-opposites.4:
      say: P ఏకాంతంలో=solitude+in | O నన్ను_నేను=self | V అర్థం_చేసుకోవడం=understand:అర్థం_చేసుకోవడం | Vb [ నేర్చుకున్నాను=learn+i+PAST ] , | P2 సాంగత్యంలో=companionship+in@parallel-halves | O2 ఇతరులను=other:ఇతరులు+ACCUSATIVE | V2 అర్థం_చేసుకోవడం=understand:అర్థం_చేసుకోవడం | V2b నేర్చుకున్నాను=learn+i+PAST .
      clauses: 2=main
      also: ((P O-V) Vb , (P2 O2-V2) V2b / P2 O2 V2 Vb , P O V V2b)
    balanced-opposites.5:
      say: M ప్రతి=every కొత్త=new స్నేహితుడితో=friend+with | S మన=our:మన దుఃఖాలు=sorrow+PLURAL | V తగ్గుతాయి=diminish , | S2 సంతోషాలు=joy+PLURAL@parallel-halves | V2 పెరుగుతాయి=multiply .
      clauses: 2=main
      also:
        - S M V , S2 V2
        - ప్రతి కొత్త స్నేహితుడితో మన సంతోషాలు పెరుగుతాయి, దుఃఖాలు తగ్గుతాయి.
      not: పెరుగుతాయి > పెంచుతాయి @transitive-pair(పెరగడం,పెంచడం) / పెరుగుతుంది / పెరుగుతారు @verb-agrees
    story.1:
      say: S పురపాలక_సంఘం=town:పురపాలక_సంఘం | O శిథిలమైన=derelict పాత=old వంతెనను=bridge+ACCUSATIVE | V కూల్చాలని=demolish+VOLITIONAL | Vb అనుకుంది=plan-verb+PAST , | L2 అందుకే=so | S2 సిల్వా_గారు=mr-silva | M2 మాట్లాడటానికి=speak+so-that | V2 లేచి_నిలబడ్డారు=stand-up+PAST .
      clauses: 2=main
    story.2:
      say: T2 చిన్నప్పుడు=small+when-link>child | P2 ఆ=that వంతెన=bridge మీద=on నుంచి=from | O2 చేపలు_పట్టడం=fish-verb | V2 నేర్చుకోనివారు=learn+not+people | P మీలో=you-plural+among | C ఎవరు=who>which ?
      clauses: 2=S
    story.3:
      say: T మన=our:మన యవ్వనంలో=youth+in | S అది=it | R మనకు=we:మనం+DATIVE | V అండగా_నిలిచింది=support:అండగా_నిలవడం+PAST , | T2 దాని=its వృద్ధాప్యంలో=old-age+in | S2 మనం=we:మనం | R2 దానికి=it+DATIVE | V2 అండగా_నిలవాలి=support:అండగా_నిలవడం+must .
      clauses: 2=main
    story.4:
      say: S2 చప్పట్లు=applause | V2 మారుమోగాక=resounding+after , | E3 మరమ్మతుల=repair-noun+PLURAL ప్రణాళికకు=plan+DATIVE>plan-verb | T3 ఎంతకాలం=how-long | V3 పడుతుందని=take-time+QUOTATIVE | S ఎవరో=someone | V అడిగారు=ask+PAST .
      clauses: 3=O
    story.5:
      say: T2 ఇరవై=twenty ఏళ్ళ=year:ఏడు+PLURAL క్రితమే=ago+EMPHASIS | S2 తాను=self>he | V2 పూర్తి_చేసిన=finish+ATTRIBUTIVE | O పకడ్బందీ=meticulous నమూనా_చిత్రాలను=technical-drawing+PLURAL+ACCUSATIVE | S సిల్వా_గారు=mr-silva | P సంచిలోంచి=bag+from | V తీశారు=take:తీయడం+PAST .
      clauses: 2=in-O
  questions:
    - సిల్వా గారు శ్రోతలకు ఏం గుర్తు చేశారు? | చేపలు పట్టడం నేర్చుకోవడాన్ని. | బడికి నడిచి వెళ్ళడాన్ని. | ఒక పెద్ద వరదను.
    - ఆయన సంచిలో ఏమున్నాయి? | మరమ్మతుల నమూనా చిత్రాలు. | భార్య ఫోటోలు. | వంతెన రాళ్ళు.

contracts:
  title: ఒప్పందాలు
  patterns:
    rights-and-duties:
      name: హక్కులను, బాధ్యతలను పేర్కొనడం
      shape:
        - O V+ఏ హక్కు E+కు ఉంది
        - O V+ఆల్సిన బాధ్యత E+కు ఉంది
        - S O V+ఆల్సి ఉంటుంది
      notes: formal-right-with(హక్కు) formal-duty-with(బాధ్యత) formal-duty-with(-ఆల్సి_ఉంటుంది)
    remote-condition:
      name: అరుదైన సందర్భానికి ముందే ఏర్పాటు
      shape: ఒకవేళ S V+ఇన పక్షంలో S V
      notes: remote-condition-with(పక్షంలో) verb-form-before(పక్షంలో,ATTRIBUTIVE)
      forms:
        - తలెత్తితే → తలెత్తిన పక్షంలో
        - చెల్లించకపోతే → చెల్లించని పక్షంలో
  sentences:
    rights-and-duties.1:
      say: E అద్దెదారుకు=tenant+DATIVE | O2 తోటను=garden+ACCUSATIVE | V2 వాడుకునే=use+ATTRIBUTIVE | S హక్కు=right-entitlement>entitled@formal-right-with(హక్కు) , | O3 [ దాన్ని=it+ACCUSATIVE ] | V3 సంరక్షించాల్సిన=maintain+must+ATTRIBUTIVE | Sb బాధ్యత=duty>obliged@formal-duty-with(బాధ్యత) | V ఉంటాయి=be .
      clauses: 2=in-S 3=in-Sb
      also: O2 V2 S , O3 V3 Sb E V
      not: అద్దెదారుకు > అద్దెదారు / అద్దెదారును / అద్దెదారుతో @experiencer-case(DATIVE)
    rights-and-duties.2:
      say: S ఉద్యోగులు=employee+PLURAL అందరూ=all:అందరూ | O ప్రయోగశాలలోని=laboratory+in కఠినమైన=stringent భద్రతా=safety నియమాలకు=rule+PLURAL+DATIVE | V కట్టుబడి_ఉండాల్సి=adhere+must | Vb ఉంటుంది=AUXILIARY>require@formal-duty-with(-ఆల్సి_ఉంటుంది) .
      also: O S V Vb
      not: ఉంటుంది > ఉంటారు / ఉంటాయి / ఉంటాడు @word-never-changes(ఉంటుంది)
    rights-and-duties.3:
      say: S2 మేము=we+EXCLUSIVE | O2 ప్రతి=every ఇన్వాయిస్‌ను=invoice+ACCUSATIVE | T2 ముప్పై=thirty రోజుల=day+PLURAL లోపు=within | V2 చెల్లించాలని=pay+must+that-clause@formal-duty-with(-ఆలి) | S ఒప్పందం=contract | V నిర్దేశిస్తోంది=stipulate .
      clauses: 2=O
      also:
        - ((S2 O2 T2)-V2 S) V
        - S V , (S2 O2 T2) V2
    rights-and-duties.4:
      say: M ఏకైక=sole లబ్ధిదారుగా=beneficiary+as | O2 వారసత్వ_ఆస్తిని=inheritance+ACCUSATIVE | V2 స్వీకరించే=accept:స్వీకరించడం+ATTRIBUTIVE లేదా=or నిరాకరించే=refuse+ATTRIBUTIVE | S హక్కు=right-entitlement@formal-right-with(హక్కు) | E మీకు=you:మీరు+DATIVE | V ఉంది=exist>have .
      clauses: 2=in-S
      also:
        - (M O2-V2-S E) V
        - ఏకైక లబ్ధిదారుగా వారసత్వ ఆస్తిని నిరాకరించే లేదా స్వీకరించే హక్కు మీకు ఉంది.
      not: మీకు > మీరు / మిమ్మల్ని @experiencer-case(DATIVE) / నీకు @polite-you(మీరు)
    rights-and-duties.5:
      say: E పాల్గొనే=take-part+ATTRIBUTIVE>participant ప్రతి=every ఒక్కరికీ=one+DATIVE | S అజ్ఞాతంగా=anonymity ఉండే=stay+ATTRIBUTIVE హక్కు=right-entitlement@formal-right-with(హక్కు) | V ఉంది=exist>have , | O3 దాన్ని=it+ACCUSATIVE | V3 కాపాడాల్సిన=protect+must+ATTRIBUTIVE | S2 బాధ్యత=duty@formal-duty-with(బాధ్యత) | C2 పరిశోధకులది=researcher+PLURAL+POSSESSIVE .
      clauses: 2=main 3=in-S2
      also: S E V , O3 V3 S2 C2
    remote-condition.1:
      say: S2 ఏ=any:ఏ పక్షమైనా=party-contract+any | O2 [ తన=its:తన ] ఒప్పందపరమైన=contractual బాధ్యతలను=obligation+PLURAL+ACCUSATIVE | V2 నెరవేర్చనట్లయితే=fulfill+fail-to+if@remote-condition-with(-అట్లయితే) , | S ఒప్పందం=agreement | T వెంటనే=immediately | V ముగుస్తుంది=end-verb+FUTURE .
      also:
        - (S2 O2) V2 , (S T) V
        - S (S2 O2) V2 T V
    remote-condition.2:
      say: S2 [ మీరు=you:మీరు+POLITE ] | O2 రుణాన్ని=loan+ACCUSATIVE | T2 సకాలంలో=on-time:సకాలంలో | V2 తిరిగి_చెల్లించని=repay+fail-to+ATTRIBUTIVE | L2 పక్షంలో=case:పక్షం+in>if@remote-condition-with(పక్షంలో) | S అదనపు=additional వడ్డీ=interest-money | V పడుతుంది=fall+FUTURE>accrue .
      also: (S2 O2 T2) V2 L2 S V
      not: తిరిగి_చెల్లించని > తిరిగి_చెల్లించరు / తిరిగి_చెల్లించలేదు / తిరిగి_చెల్లించకుండా @verb-form-before(పక్షంలో,ATTRIBUTIVE)
    remote-condition.3:
      say: X2 [ ఒకవేళ=if>unlikely ] | S2 [ ఏదైనా=any ] వివాదం=dispute | V2 తలెత్తిన=arise+ATTRIBUTIVE | L2 పక్షంలో=case:పక్షం+in@remote-condition-with(పక్షంలో) | S స్వతంత్ర=independent నిపుణురాలు=expert:నిపుణురాలు | V మధ్యవర్తిత్వం_వహిస్తారు=mediate+FUTURE .
      also:
        - ((X2 S2)-V2-L2 S) V
        - ఒకవేళ వివాదం ఏదైనా తలెత్తిన పక్షంలో స్వతంత్ర నిపుణురాలు మధ్యవర్తిత్వం వహిస్తారు.
      not: తలెత్తిన పక్షంలో > పక్షంలో తలెత్తిన @linker-last / తలెత్తుతుంది పక్షంలో / తలెత్తి పక్షంలో @verb-form-before(పక్షంలో,ATTRIBUTIVE)
    remote-condition.4:
      say: M2 చిత్రం=painting ప్రామాణికత=authenticity గురించి=about | S2 [ ఏదైనా=any ] సందేహం=doubt-noun | V2 తలెత్తినట్లయితే=arise+if@remote-condition-with(-అట్లయితే) , | S [ మేము=we+EXCLUSIVE ] | O పూర్తి=whole:పూర్తి ధరను=price+ACCUSATIVE | V తిరిగి_చెల్లిస్తాం=refund-verb+FUTURE .
      also:
        - ((M2 S2) V2 , (S O) V / S M2 S2 V2 O V)
        - చిత్రం ప్రామాణికత గురించి సందేహం ఏదైనా తలెత్తినట్లయితే, మేము పూర్తి ధరను తిరిగి చెల్లిస్తాం.
    remote-condition.5:
      say: S కొనుగోలుదారులు=buyer+PLURAL | P2 విక్రయం=sale నుంచి=from | V2 వైదొలగిన=withdraw+ATTRIBUTIVE | L2 పక్షంలో=case:పక్షం+in>if@remote-condition-with(పక్షంలో) | O [ తమ=their:తమ ] అడ్వాన్సును=deposit+ACCUSATIVE | M శాశ్వతంగా=irrevocably | V కోల్పోతారు=forfeit+FUTURE .
      also: (S P2 V2 L2 / P2 S V2 L2 / P2 V2 L2 S) (O M) V
      not: వైదొలగిన పక్షంలో > పక్షంలో వైదొలగిన @linker-last / వైదొలగుతారు పక్షంలో / వైదొలగి పక్షంలో @verb-form-before(పక్షంలో,ATTRIBUTIVE)
    story.1:
      say: O2 పిల్లిని=cat+ACCUSATIVE | P2 మియా=mia దగ్గర=near | V2 వదిలిపెట్టే=leave-behind+ATTRIBUTIVE | L2 ముందు=before | S సిల్వా_గారు=mr-silva | R ఆమెకు=she+DATIVE | O ఒక=INDEFINITE వివరమైన=detailed ఒప్పందం=contract | V అందించారు=hand-verb+PAST .
    story.2:
      say: M సోఫా=sofa మీద=on | E పిల్లికి=cat+DATIVE | S హక్కు=right-entitlement>entitled | V ఉంటుంది=be , | T3 ఐదింటికి=five+at | O3 టిఫిన్=breakfast | V3 వడ్డించాల్సిన=serve+must+ATTRIBUTIVE | S2 బాధ్యత=duty>obliged | C2 మీది=you:మీరు+POSSESSIVE .
      clauses: 2=main 3=in-S2
    story.3:
      say: S2 మీరు=you:మీరు | V2 నిద్ర_లేవని=wake-up+fail-to | L2 పక్షంలో=case:పక్షం+in>if | S పిల్లి=cat | M ఆలస్యం=delay లేకుండా=without | O తన=its:తన అసంతృప్తిని=grievance+ACCUSATIVE | V వ్యక్తం_చేస్తుంది=express+FUTURE .
    story.4:
      say: S మియా=mia | O అన్నీ=all | M శ్రద్ధగా=diligently | V పాటించింది=obey+PAST , | T2 ఆ=that వారమంతా=week+whole | E2 ఆమెకు=she+DATIVE | T2b ఒక్కసారీ=once+even>never | V2 ఆలస్యం_కాలేదు=late+not .
      clauses: 2=main
    story.5:
      say: S2 సిల్వా_గారు=mr-silva | V2 తిరిగి_వచ్చాక=return+after , | S ఆశ్చర్యపోయిన=astonished ఆమె=her క్లయింట్లు=client+PLURAL | O3 ఒప్పందాన్ని=contract+ACCUSATIVE | V3 పొడిగించమని=prolong+QUOTATIVE | R ఆయన్ను=he:ఆయన+ACCUSATIVE | V బతిమాలారు=beg+PAST .
      clauses: 3=O
  questions:
    - ఒప్పందం ప్రకారం మియా ఏం చేయాలి? | ఐదింటికి టిఫిన్ పెట్టాలి. | తోటకు నీళ్ళు పోయాలి. | రోజూ సాయంత్రం ఫోన్ చేయాలి.
    - ఒప్పందం కొనసాగాలని క్లయింట్లు ఎందుకు కోరుకున్నారు? | మియా ఎట్టకేలకు సమయపాలన పాటించింది. | మియా ధరలు తగ్గించింది. | వాళ్ళకు పిల్లితో ఆడుకోవడం ఇష్టం.

research:
  title: పరిశోధన
  patterns:
    to-what-extent:
      name: ఎంతవరకు నిజమో చెప్పడం
      shape:
        - S O ఎంతవరకు V+ఓ … V
        - … V+ఇన మేరకే S V
      notes: extent-with(ఎంతవరకు) extent-with(మేరకు) indirect-question-with(-ఓ)
    denying-an-inference:
      name: తొందరపాటు నిర్ధారణను తోసిపుచ్చడం
      shape: … V+ఇనంత మాత్రాన … V+అని కాదు
      notes: deny-inference-with(-అంత_మాత్రాన) negative-concord(మాత్రాన)
      forms:
        - ఉంది → ఉన్నంత మాత్రాన
        - దొరికాయి → దొరికినంత మాత్రాన
  sentences:
    to-what-extent.1:
      say: S2 నిద్రలేమి=sleep-noun+lack-noun | O2 మేధోపరమైన=cognitive సామర్థ్యాన్ని=ability+ACCUSATIVE | M2 ఎంతవరకు=how-much+until>extent@extent-with(ఎంతవరకు) | V2 ప్రభావితం_చేస్తుందో=affect+QUESTION | S [ ఈ=this ] అధ్యయనం=study-noun | V పరిశీలిస్తుంది=examine .
      clauses: 2=O
      also:
        - ((S2 O2 M2)-V2 S) V
        - S V , (S2 O2 M2) V2
      not: ప్రభావితం_చేస్తుందో > ప్రభావితం_చేస్తుందా / ప్రభావితం_చేసే / ప్రభావితం_చేయడం @indirect-question-with(-ఓ)
    to-what-extent.2:
      say: O2 తిమింగలాల=whale+PLURAL మధ్య=between సంభాషణను=communication+ACCUSATIVE | S2 శబ్దం=noise | M2 ఏ=which మేరకు=extent+to@extent-with(ఏ_మేరకు) | V2 అడ్డుకుంటుందో=hinder+QUESTION | E మాకు=we+EXCLUSIVE+DATIVE | T ఇంకా=yet | V తెలియదు=know+not .
      clauses: 2=S
      also:
        - ((O2 S2 M2)-V2 E T) V
        - (E T) V , (O2 S2 M2) V2
      not: అడ్డుకుంటుందో > అడ్డుకుంటుందా / అడ్డుకునే / అడ్డుకుని @indirect-question-with(-ఓ)
    to-what-extent.3:
      say: S [ ఒక=INDEFINITE ] పరికల్పన=hypothesis | V2 పరీక్షించగలిగిన=test-verb+can+ATTRIBUTIVE | M మేరకు=extent+to@extent-with(మేరకు) మాత్రమే=only | V ఉపయోగపడుతుంది=useful+be .
      clauses: 2=in-M
      also: V2 M S V
      not: పరీక్షించగలిగిన మేరకు > మేరకు పరీక్షించగలిగిన @relative-before-noun / పరీక్షించగలం మేరకు / పరీక్షించి మేరకు @verb-form-before(మేరకు,ATTRIBUTIVE)
    to-what-extent.4:
      say: S2 నా=my [ సొంత=own ] ముందస్తు_అభిప్రాయాలు=preconception+PLURAL | O2 ఫలితాలను=result+PLURAL+ACCUSATIVE | M2 ఏ=which స్థాయిలో=degree+in@extent-with(ఏ_స్థాయిలో) | V2 వక్రీకరించగలవో=skew+can+QUESTION | S [ నేను=i ] | V తక్కువగా_అంచనా_వేశాను=underestimate+PAST .
      clauses: 2=O
      also:
        - ((S2 O2 M2)-V2 S) V
        - S V , (S2 O2 M2) V2
    to-what-extent.5:
      say: S మీ=your:మీ అంచనాల=forecast:అంచనా+PLURAL కచ్చితత్వం=accuracy | O స్థానిక=local వాతావరణ=meteorological డేటా=data మీద=on | M ఎంతవరకు=how-much+until>extent@extent-with(ఎంతవరకు) | V ఆధారపడుతుంది=depend ?
      also: (S O M) V
    denying-an-inference.1:
      say: P2 రెండు=two విషయాల=matter+PLURAL>thing మధ్య=between | S2 సహసంబంధం=correlation | V2 ఉన్నంత=exist+so-degree | L2 మాత్రాన=only+because@deny-inference-with(-అంత_మాత్రాన) | S3 ఒకటి=one | R3 మరోదానికి=other:మరో+DATIVE | C3 కారణమని=reason+that-clause>cause | X [ అర్థం=meaning>mean ] కాదు=not .
      clauses: 3=S
      also: P2 S2 V2 L2 R3 S3 C3 X
      not: ఉన్నంత మాత్రాన > మాత్రాన ఉన్నంత / ఉంది మాత్రాన / ఉన్నంత మాత్రమే @fixed-expression(-అంత_మాత్రాన)
    denying-an-inference.2:
      say: S2 [ ఒక=INDEFINITE ] ప్రముఖ=eminent ప్రొఫెసర్=professor | V2 సమర్థించినంత=support+so-degree | L2 మాత్రాన=only+because@deny-inference-with(-అంత_మాత్రాన) | S సిద్ధాంతం=theory | C సరైనది=correct | V అయిపోదు=become+not>mean+not .
      also:
        - S S2 V2 L2 C V
        - ప్రముఖ ప్రొఫెసర్ సమర్థించినంత మాత్రాన ఒక సిద్ధాంతం సరైనది అయిపోదు.
      not: అయిపోదు > అయిపోతుంది @negative-concord(మాత్రాన) / అయిపోరు / అయిపోవు @verb-agrees
    denying-an-inference.3:
      say: S మార్పు=change-noun | C దాదాపు=almost గుర్తించలేనిది=imperceptible , | L2 [ కానీ=but ] | M2 అంత_మాత్రాన=only+because>follow-logically@deny-inference-with(అంత_మాత్రాన) | S3 [ మనం=we:మనం+INCLUSIVE ] | O3 దాన్ని=it+ACCUSATIVE | V3 విస్మరించవచ్చని=ignore+can+that-clause | X2 కాదు=not .
      clauses: 2=main 3=S2
      also: S C , L2 (M2 S3 O3) V3 X2
    denying-an-inference.4:
      say: S2 ఈ=this పురావస్తువులు=artifact+PLURAL | P2 ఇక్కడ=here | V2 దొరికినంత=find:దొరకడం+so-degree | L2 మాత్రాన=only+because@deny-inference-with(-అంత_మాత్రాన) | S3 [ అవి=they:అవి ] | P3 ఇక్కడే=here+EMPHASIS | V3 తయారయ్యాయని=make:తయారవడం+that-clause | V రుజువు_కాదు=prove:రుజువు_కావడం+not .
      clauses: 3=S
      also:
        - (S2 P2) V2 L2 (S3 P3) V3 V
        - P2 V2 L2 (S2 P3) V3 V
      not: దొరికినంత మాత్రాన > మాత్రాన దొరికినంత / దొరికాయి మాత్రాన / దొరికినంత మాత్రమే @fixed-expression(-అంత_మాత్రాన)
    denying-an-inference.5:
      say: M ఇంత=so-degree:ఇంత>such అరకొర=meager ఆధారాలతో=evidence+PLURAL+with | S2 ఈ=this ఆహార_సంకలితం=food-additive | C2 హానిలేనిదని=harmless+that-clause | V తేల్చలేం=conclude+can+not@deny-inference-with(తేల్చలేం) .
      clauses: 2=O
      also:
        - S2 C2 M V
        - M V , S2 C2
    story.1:
      say: O2 తేనెటీగల=bee+PLURAL ప్రవర్తనను=behavior+ACCUSATIVE | S2 రంగు=color | M2 ఎంతవరకు=how-much+until>extent | V2 ప్రభావితం_చేస్తుందో=influence-verb+QUESTION | S నీనా=nina | V కొలుస్తోంది=measure+PROGRESSIVE .
      clauses: 2=O
    story.2:
      say: S2 దాదాపు=almost ప్రతి=every తేనెటీగా=bee | P2 సారా=sara ఇంటి=house కంచె=fence పక్కనున్న=next-to నీలం=blue పూల=flower+PLURAL దగ్గరికే=near+to | V2 వెళ్ళడంతో=go+because>fly+because , | S ఫలితాలు=result+PLURAL | C సుస్పష్టంగా=unequivocal | V అనిపించాయి=seem+PAST .
    story.3:
      say: S2 అవి=they:అవి | P2 అక్కడ=there | V2 గుమిగూడినంత=gather+so-degree | L2 మాత్రాన=only+because | E3 వాటికి=they:అవి+DATIVE | S3 నీలం=blue రంగే=color+EMPHASIS | C3 ఇష్టమని=like+that-clause>prefer | V రుజువు_కాదు=prove:రుజువు_కావడం+not .
      clauses: 3=S
    story.4:
      say: S2 సారా=sara చిన్నారి=small:చిన్నారి కూతురు=daughter | M2 దొంగచాటుగా=surreptitiously | R2 తేనెటీగలకు=bee+PLURAL+DATIVE | O2 చక్కెర=sugar నీళ్ళు=water | V2 పెడుతోందని=put+that-clause>serve | V తేలింది=turn-out+PAST .
      clauses: 2=S
    story.5:
      say: S నీనా=nina | O2 తన=her:తన పరిశోధన_పద్ధతిని=methodology+ACCUSATIVE | V2 సవరించి=revise+CONVERB , | P ప్రచురించిన=publish+ATTRIBUTIVE వ్యాసంలో=article+in | R తన=her:తన అతి=most:అతి చిన్న=young సహోద్యోగికి=colleague+DATIVE | V కృతజ్ఞతలు_చెప్పింది=thank+PAST .
  questions:
    - తేనెటీగలు కంచె దగ్గర ఎందుకు గుమిగూడాయి? | ఒక పాప చక్కెర నీళ్ళు పెట్టింది. | వాటికి నీలం పూలు ఇష్టం. | అక్కడ గాలి లేదు.
    - నీనా తన వ్యాసంలో ఎవరికి కృతజ్ఞతలు చెప్పింది? | సారా కూతురికి. | తన ప్రొఫెసర్‌కు. | సిల్వా గారికి.

diplomacy:
  title: లౌక్యం
  patterns:
    softened-disagreement:
      name: సున్నితంగా విభేదించడం
      shape:
        - S V+ఏమో అనిపిస్తోంది
        - S C కావచ్చు , కానీ … V
      notes: soften-with(ఏమో) soften-with(అనిపిస్తోంది) contrast-with(కానీ)
    tactful-refusal:
      name: నొప్పించకుండా కాదనడం
      shape:
        - … V+లేనందుకు చింతిస్తున్నాం
        - … , కానీ V+క తప్పడం లేదు
      notes: tactful-refusal-with(చింతిస్తున్నాం) tactful-refusal-with(-క_తప్పడం_లేదు) tactful-refusal-with(దురదృష్టవశాత్తు)
  sentences:
    softened-disagreement.1:
      say: X మరోలా_అనుకోకండి=with-all-due-respect , | S2 ఈ=this ఎత్తుగడ=tactic | M2 కొంతవరకు=somewhat | V2 బెడిసికొడుతుందేమో=counterproductive+may@soften-with(ఏమో) | L2 [ అని=that-clause>whether ] | E [ నాకు=i+DATIVE ] | V అనిపిస్తోంది=seem>wonder .
      clauses: 2=S
      also:
        - (X , ((S2 M2)-V2-L2 E) V / (S2-M2-V2-L2 E) V , X)
        - X , E V , (S2 M2) V2 L2
      not: నాకు > నేను / నన్ను / నాతో @experiencer-case(DATIVE)
    softened-disagreement.2:
      say: S నీ=your అసహనం=frustration | E [ నాకు=i+DATIVE ] | V అర్థమవుతోంది=understand , | L2 కానీ=but | S3 అతను=he | M3 దురుద్దేశంతో=malice+with | V3 వ్యవహరించాడని=act+PAST+that-clause | M2 కచ్చితంగా=certain | V2 చెప్పలేను=say+can+not+i@soften-with(కచ్చితంగా_చెప్పలేను) .
      clauses: 2=main 3=O2
      also: (S E) V , L2 (S3 M3) V3 M2 V2
      not: వ్యవహరించాడని > వ్యవహరించి / వ్యవహరించిన / వ్యవహరిస్తూ @that-clause-with(అని)
    softened-disagreement.3:
      say: S నువ్వు=you చెప్పేది=say+NOMINALIZER | C నిజమే=truth+EMPHASIS>right-person | V కావచ్చు=be+may@soften-with(కావచ్చు) , | L2 కానీ=but | S2 మరింత=more:మరింత సామరస్యపూర్వకమైన=conciliatory ధోరణి=tone | R2 మనకు=we:మనం+DATIVE | M2 ఎక్కువగా=more | V2 ఉపయోగపడదా=help:ఉపయోగపడటం+not+QUESTION ?
      clauses: 2=main
      also: S C V , L2 (S2 R2 M2) V2
    softened-disagreement.4:
      say: S2 మా=our లక్ష్యం=concern:లక్ష్యం | C2 లాభదాయకత=profitability ఒక్కటే=sole:ఒక్కటే | X2 కాదు=not | L2 కాబట్టి=because:కాబట్టి , | S [ మేము=we+EXCLUSIVE ] | O ఈ=this విషయాన్ని=matter+ACCUSATIVE | M కాస్త=slightly@soften-with(కాస్త) భిన్నంగా=differently | V చూస్తున్నాం=see .
      also: ((S2 C2) X2 L2 , (S O M) V / S (S2 C2) X2 L2 O M V)
    softened-disagreement.5:
      say: X [ బహుశా=perhaps ] | S [ నేను=i ] | V పొరబడుతున్నానేమో=mistaken+may@soften-with(ఏమో) , | L2 కానీ=but | S3 ఈ=this గణాంకాలు=figure-number+PLURAL | O3 మీ=your:మీ వాదనను=claim-noun+ACCUSATIVE | V3 బలపరుస్తున్నట్టు=substantiate+as-if | V2 అనిపించడం_లేదు=seem+not .
      clauses: 2=main 3=C2
      also: (X S) V , L2 (S3 O3) V3 V2
      not: బలపరుస్తున్నట్టు > బలపరచడానికి / బలపరుస్తున్న / బలపరిచి @seeming-with(-అట్టు)
    tactful-refusal.1:
      say: S [ నేను=i ] | M మీ=your:మీ ఉదారమైన=generous ప్రతిపాదనకు=proposition+for | C [ ఎంతో=very:ఎంతో ] కృతజ్ఞురాలిని=appreciate:కృతజ్ఞురాలు+FIRST_PERSON , | L2 కానీ=but>although | O2 [ దాన్ని=it+ACCUSATIVE ] | V2 తిరస్కరించక=decline+NEGATIVE | V2b తప్పడం_లేదు=avoid:తప్పడం+not>must@tactful-refusal-with(-క_తప్పడం_లేదు) .
      clauses: 2=main
      also:
        - (M C , L2 (S O2) V2 V2b / M S C , L2 O2 V2 V2b)
        - నేను ఉదారమైన మీ ప్రతిపాదనకు ఎంతో కృతజ్ఞురాలిని, కానీ దాన్ని తిరస్కరించక తప్పడం లేదు.
      not: తిరస్కరించక > తిరస్కరించి / తిరస్కరించని / తిరస్కరించు @fixed-expression(-క_తప్పడం_లేదు)
    tactful-refusal.2:
      say: T3 ఈ=this సంవత్సరం=year | R3 మీ=your:మీ ఉత్సవానికి=festival+DATIVE | V3 ఆర్థిక_సహాయం_చేసే=subsidize+ATTRIBUTIVE | C2 స్థితిలో=state+in>able | V2 లేనందుకు=be+not+because | S [ మేము=we+EXCLUSIVE ] | V చింతిస్తున్నాం=regret@tactful-refusal-with(చింతిస్తున్నాం) .
      clauses: 3=in-C2
      also: ((S T3 R3) V3 C2 V2 V / (T3 R3) V3 C2 (S V2) V)
      not: లేనందుకు > లేని / లేకుండా @reason-with(-అందుకు) / కానందుకు @word-for-this-sense(లేనందుకు,కానందుకు)
    tactful-refusal.3:
      say: S మీ=your:మీ నమ్మకం=trust-noun | O నన్ను=i+ACCUSATIVE | V కదిలించింది=move+CAUSATIVE>touched , | L2 కానీ=but | S3 [ నేను=i ] | C3 మధ్యవర్తిగా=intermediary+as | V3 వ్యవహరించకపోవడమే=act+not+VERBAL_NOUN+EMPHASIS | C2 మంచిది=good>prefer@soften-with(-కపోవడమే_మంచిది) .
      clauses: 2=main 3=S2
      also: (S O) V , L2 (S3 C3) V3 C2
    tactful-refusal.4:
      say: S [ నేను=i ] | O సంకలనానికి=anthology+DATIVE | M సంతోషంగా=gladly | V సంపాదకత్వం_వహించేవాడిని=edit+HABITUAL+PAST , | L2 కానీ=but | X2 దురదృష్టవశాత్తు=unfortunately@tactful-refusal-with(దురదృష్టవశాత్తు) | E2 [ నాకు=i+DATIVE ] | S2 తీరిక=schedule:తీరిక | V2 లేదు=exist+not>full .
      clauses: 2=main
      also: (S O M) V , L2 (X2 E2) S2 V2
      not: సంపాదకత్వం_వహించేవాడిని > సంపాదకత్వం_వహించేదాన్ని @form-matches-speaker / సంపాదకత్వం_వహించేవాడు / సంపాదకత్వం_వహించేవాడివి @verb-agrees
    tactful-refusal.5:
      say: M2 భవిష్యత్తులో=future+in>future-adj భాగస్వామ్యానికి=collaboration+DATIVE | S2 మేము=we+EXCLUSIVE | C2 విముఖులం=averse+FIRST_PERSON | V2 కానప్పటికీ=be+not+although , | X దురదృష్టవశాత్తు=unfortunately@tactful-refusal-with(దురదృష్టవశాత్తు) | O ఈ=this షరతులను=terms+ACCUSATIVE | V అంగీకరించలేం=accept+can+not+we .
      also: ((M2 S2) C2 V2 , (X O) V / M2 C2 V2 , (S2 X O) V)
    story.1:
      say: O2 తనను_తాను=self | C2 గిటార్=guitar విద్వాంసుడిగా=virtuoso+as | V2 భావించే=consider-regard+ATTRIBUTIVE | S ఒమర్=omar , | P3 టామ్=tom రెస్టారెంట్లో=restaurant+in | T3 రోజూ=day+every సాయంత్రం=evening | V3 వాయిస్తానని=play-music+QUOTATIVE | V ముందుకొచ్చాడు=offer:ముందుకు_రావడం+PAST .
      clauses: 2=in-S 3=O
    story.2:
      say: S2 నీ=your ప్రతిపాదన=proposal>offer-noun | E2 నాకు=i+DATIVE | C2 ఎంతో=very:ఎంతో విలువైనదే=precious+EMPHASIS>value-verb | V2 అయినా=although , | R నీ=your కుటుంబానికి=family+DATIVE | O నీ=your సాంగత్యాన్ని=companionship+ACCUSATIVE | V దూరం_చేయలేను=deprive+can+not+i .
    story.3:
      say: S అది=that:అది | C నీ=your మంచితనం=thoughtful:మంచితనం , | L2 కానీ=but | O2 మా=our త్యాగాన్ని=sacrifice+ACCUSATIVE | S2 నువ్వు=you | M2 కాస్త=slightly | V2 ఎక్కువగా_అంచనా_వేస్తున్నావేమో=overestimate+perhaps .
      clauses: 2=main
    story.4:
      say: S2 ఒమర్=omar విషాద=melancholy గీతాలు=song:గీతం+PLURAL | T2 ఒకసారి=once | O2 ఇద్దరు=two:ఇద్దరు కస్టమర్లను=customer+PLURAL+ACCUSATIVE | V2 ఏడిపించాయని=cry+CAUSATIVE+that-clause | S టామ్=tom | T ఎట్టకేలకు=finally | V ఒప్పుకున్నాడు=confess+PAST .
      clauses: 2=O
    story.5:
      say: T ఇప్పుడు=now | S ఒమర్=omar | Tb మూసే_సమయంలో=closing-time+in మాత్రమే=only | V వాయిస్తాడు=play-music , | S2 అతిథులు=guest+PLURAL | T2 నిమిషాల్లో=minute+PLURAL+within | V2 చెదిరిపోతారు=disperse .
      clauses: 2=main
  questions:
    - టామ్ మొదట ఎందుకు వద్దన్నాడు? | ఒమర్ పాటలు కస్టమర్లను ఏడిపించాయి. | ఒమర్ మరీ ఎక్కువ డబ్బు అడిగాడు. | రెస్టారెంట్ మరీ చిన్నది.
    - ఇప్పుడు ఒమర్ ఎప్పుడు వాయిస్తాడు? | మూసే సమయంలో. | మధ్యాహ్న భోజన సమయంలో. | పుట్టినరోజులకు మాత్రమే.

literature:
  title: సాహిత్యం
  patterns:
    setting-a-scene:
      name: సన్నివేశాన్ని చిత్రించడం
      shape:
        - P S V+తోంది , P S V+తోంది
        - P S V+ఇ ఉంది
      notes: place-first progressive-with(-తోంది) lasting-state(-ఇ_ఉంది)
    foreshadowing:
      name: జరగబోయేదాన్ని ముందే సూచించడం
      shape:
        - S O V+బోతోందని E+కు తెలియదు
        - T S O V+తాడు
      notes: foreshadow-with(-బోతోంది) reported-tense-stays
      forms: మార్చడం → మార్చబోతోంది
  sentences:
    setting-a-scene.1:
      say: P వెన్నెలలో=moonlight+in | S సరస్సు=lake | V మిలమిలలాడుతోంది=shimmer+PROGRESSIVE@progressive-with(-తోంది) , | S2 దూరపు=distant గంట=bell | P2 లోయంతా=valley+all>valley+through | V2 ప్రతిధ్వనిస్తోంది=echo-verb+PROGRESSIVE .
      clauses: 2=main
      also: ((P S) V , (S2 P2) V2 / (S2 P2) V2 , (P S) V)
      not: వెన్నెలలో > వెన్నెలను / వెన్నెలలోకి / వెన్నెలది @location-case(LOCATIVE)
    setting-a-scene.2:
      say: P పండ్లతోట=orchard చివర=end | M ఊగిసలాడే=rickety చెక్క=wooden మెట్లతో=staircase+with | S [ ఒక=INDEFINITE ] నిరాడంబరమైన=austere ఇల్లు=house | V [ నిలబడి=stand@lasting-state(-ఇ_ఉంది) ] ఉంది=be .
      also:
        - (P M S) V
        - పండ్లతోట చివర ఊగిసలాడే చెక్క మెట్లతో నిరాడంబరమైన ఒక ఇల్లు నిలబడి ఉంది.
    setting-a-scene.3:
      say: P2 బయట=outside-adv | S2 ఈదురుగాలి=gale | V2 వీస్తుండగా=blow+while@accompanying-with(-తుండగా) , | P లోపల=inside-adv | S బాటసారులు=traveler+PLURAL | Pb మిణుకుమిణుకుమనే=flicker+ATTRIBUTIVE కొవ్వొత్తి=candle చుట్టూ=around | V ముడుచుకుని_కూర్చున్నారు=huddle+PAST .
      also: (P2 S2) V2 , (P S Pb) V
      not: వీస్తుండగా > వీస్తూ / వీచడం / వీచే @accompanying-with(-తుండగా)
    setting-a-scene.4:
      say: P నిద్రపోతున్న=sleep+ATTRIBUTIVE ఊరికి=town+DATIVE [ ఎంతో=very:ఎంతో ] ఎత్తున=high-adv>high , | Pb నగిషీలున్న=ornate ఇనుప=iron బాల్కనీ=balcony మీద=on | S [ ఒక=INDEFINITE ] ఒంటరి=solitary గుడ్లగూబ=owl | V వాలి=perch@lasting-state(-ఇ_ఉంది) ఉంది=AUXILIARY .
      also:
        - (P Pb S) V
        - నిద్రపోతున్న ఊరికి ఎంతో ఎత్తున, నగిషీలున్న ఒక ఇనుప బాల్కనీ మీద ఒంటరి గుడ్లగూబ వాలి ఉంది.
      not: వాలి > వాలిన / వాలాలి / వాలడం @lasting-state(-ఇ_ఉంది)
    setting-a-scene.5:
      say: S సముద్రపు=ocean పోటు=tide | V తగ్గుముఖం_పడుతోంది=ebb+PROGRESSIVE@progressive-with(-తోంది) , | P2 ఖాళీ=empty ఓడరేవులో=harbor+in | S2 ఉప్పు=salt వాసన=smell-noun | V2 వస్తోంది=come+PROGRESSIVE>smell .
      clauses: 2=main
      also: (S V , S2 P2 V2 / (P2 S2) V2 , S V)
    foreshadowing.1:
      say: S2 ఈ=this చిన్న_విషయం=trifle | O2 తన=her:తన జీవిత=life గమనాన్నే=course-direction+ACCUSATIVE+EMPHASIS | V2 మార్చబోతోందని=change+about-to+that-clause@foreshadow-with(-బోతోంది) | E ఆమెకు=she+DATIVE | T [ అప్పుడు=at-that-time ] | V తెలియదు=know+not .
      clauses: 2=S
      also:
        - ((S2 O2)-V2 E T) V
        - (E T) V , (S2 O2) V2
      not: మార్చబోతోందని > మారబోతోందని @transitive-pair(మారడం,మార్చడం) / మార్చబోయే / మార్చబోతూ @that-clause-with(అని)
    foreshadowing.2:
      say: T ఎన్నో=many:ఎన్నో ఏళ్ళ=year:ఏడు+PLURAL తర్వాత=later | S అతను=he | O2 ఆమె=her అంతుచిక్కని=inscrutable చిరునవ్వును=smile-noun+ACCUSATIVE | V2 గుర్తుచేసుకుని=remember:గుర్తుచేసుకోవడం+CONVERB , | Tb ఎట్టకేలకు=finally | O దాని=its అర్థం=meaning | V గ్రహిస్తాడు=realize+FUTURE>understand@foreshadow-with(గ్రహిస్తాడు) .
      also:
        - (T S O2) V2 , (Tb O) V
        - T O2 V2 , (S Tb O) V
        - ఎన్నో ఏళ్ళ తర్వాత అతను అంతుచిక్కని ఆమె చిరునవ్వును గుర్తుచేసుకుని, ఎట్టకేలకు దాని అర్థం గ్రహిస్తాడు.
    foreshadowing.3:
      say: S2 ఆ=that చిరుజల్లు=gentle+rain | C2 శతాబ్దంలోనే=century+in అతిపెద్ద=most+big వరదకు=flood+DATIVE నాంది=beginning:నాంది>herald | V2 కాబోతోందని=become+about-to+that-clause>herald@foreshadow-with(-బోతోంది) | T అప్పుడు=at-that-time | S మాలో=we+among ఎవరూ=nobody | V అనుమానించలేదు=suspect+not+PAST .
      clauses: 2=O
      also:
        - ((S2 C2)-V2 T S) V
        - (T S) V , S2 C2 V2
        - ఆ చిరుజల్లు శతాబ్దంలోనే అతిపెద్ద వరదకు నాంది కాబోతోందని మాలో అప్పుడు ఎవరూ అనుమానించలేదు.
      not: అనుమానించలేదు > అనుమానించారు / అనుమానించాం / అనుమానిస్తారు @negative-concord(ఎవరూ)
    foreshadowing.4:
      say: T కుటుంబాల=family+PLURAL మధ్య=between చీలికకు=rift+DATIVE ముందు=before | S అదే=it+EMPHASIS | S2 వాళ్ళు=they | M2 కలిసి=together | V2 గడిపే=spend-time+ATTRIBUTIVE | C చివరి=last వేసవి=summer | V కాబోతోంది=be+about-to@foreshadow-with(-బోతోంది) .
      clauses: 2=in-C
      also: (T S S2-M2-V2-C) V
      not: కాబోతోంది > కాబోతున్నారు / కాబోతున్నాయి @verb-agrees / కాబోయే @foreshadow-with(-బోతోంది)
    foreshadowing.5:
      say: O నా=my>i మాటే=word+EMPHASIS నిజమని=true+that-clause | S కాలం=time:కాలం | T చివరికి=eventually | V నిరూపించబోతోంది=prove+about-to>vindicate@foreshadow-with(-బోతోంది) , | L2 కానీ=but | T2 ఆ=that సాయంత్రం=evening | E2 నా=my హెచ్చరికకు=warning+DATIVE | S2 ఎగతాళే=derision+EMPHASIS | V2 ఎదురైంది=meet:ఎదురవడం+PAST>receive .
      clauses: 2=main
      also: (O S T) V , L2 (T2 E2) S2 V2
    story.1:
      say: P నది=river మీద=on | S పొగమంచు=fog | V పరుచుకుని_ఉంది=lie:పరుచుకోవడం , | S2 ఒక=INDEFINITE దీనమైన=forlorn ఆకారం=figure-person | O3 చివరి=last బస్సు=bus కోసం=for | V3 ఎదురుచూస్తూ=wait+CONVERB | V2 కూర్చుని_ఉంది=sit .
      clauses: 2=main 3=under-2
    story.2:
      say: S3 తొమ్మిదిమంది=nine ప్రచురణకర్తలు=publisher+PLURAL | T3 అప్పటికే=already:అప్పటికే | V3 తిరస్కరించిన=reject+ATTRIBUTIVE | M2 నవల=novel గురించి=about | V2 మథనపడుతున్న=brood+ATTRIBUTIVE | S ఆ=that వ్యక్తి=person>it | C లియో=leo .
      clauses: 2=in-S 3=in-M2
    story.3:
      say: S3 అది=it | T3 వారం=week లోపే=within+EMPHASIS | V3 తిరిగి_రాబోతోందని=return+about-to+that-clause | V2 తెలియక=know+not+CONVERB , | S అతను=he | O రాతప్రతిని=manuscript+ACCUSATIVE | P బెంచీ=bench మీద=on | V వదిలిపెట్టాడు=leave-behind+PAST .
      clauses: 3=S2
    story.4:
      say: S అది=it | E బస్సు=bus డ్రైవర్‌కు=driver+DATIVE | V దొరికింది=find:దొరకడం+PAST , | S2 ఆయన=he:ఆయన | T3 రాత్రికి_రాత్రే=overnight | V3 చదివి=read+CONVERB , | R2 ఎడిటర్=editor అయిన=be+ATTRIBUTIVE తన=his:తన కూతురికి=daughter+DATIVE | V2 అందించారు=hand-verb+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: M ఒక=INDEFINITE ఒప్పందంతో=contract+with , | O2 రెండో_భాగం=sequel | V2 రాయాల్సిందేనన్న=write+must+say>demand | Mb డ్రైవర్=driver చీటీతో=note+with | S అది=it | V తిరిగి_వచ్చింది=return+PAST .
      clauses: 2=in-Mb
  questions:
    - లియో తన రాతప్రతిని ఎక్కడ వదిలిపెట్టాడు? | బెంచీ మీద. | బస్సులో. | గ్రంథాలయంలో.
    - ఎడిటర్ ఎవరు? | డ్రైవర్ కూతురు. | డ్రైవర్ భార్య. | మియా స్నేహితురాలు.

layers:
  title: పొరలు
  patterns:
    nested-clauses:
      name: ఒక ఆలోచనలో మరొకటి
      shape: … V+ఇన S … V+అని S V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: మధ్యలో ఒక వ్యాఖ్య చేర్చడం
      shape:
        - S , … , O V
        - అన్నట్టు , S V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: R3 మనకు=we:మనం+DATIVE | O3 ఈ=this పురాతన=antique గడియారం=clock | V3 అమ్మిన=sell+ATTRIBUTIVE@nested-clauses | S2 వ్యక్తి=person>man | O2 దాని=its పుట్టుపూర్వోత్తరాల=origin కథంతా=story+whole | V2 కల్పించాడని=fabricate+that-clause | S [ నేను=i ] | V అనుమానిస్తున్నాను=suspect .
      clauses: 2=O 3=in-S2
      also:
        - ((R3 O3)-V3-S2-O2-V2 S) V
        - S V , (R3 O3) V3 S2 O2 V2
      not: అమ్మిన > అమ్మాడు / అమ్మి / అమ్మడం @relative-by-verb-form(అమ్మిన)
    nested-clauses.2:
      say: S3 మ్యూజియం=museum | V3 కొన్న=buy+ATTRIBUTIVE@nested-clauses | S2 పూలకూజా=vase | C2 నకలు=copy-imitation | L2 అని=that-clause | S క్యూరేటర్=curator | V ఒప్పుకున్నారు=admit+PAST+HONORIFIC .
      clauses: 2=O 3=in-S2
      also:
        - S S3 V3 S2 C2 L2 V
        - (S V , S3 V3 S2 C2 L2 / S3 V3 S2 C2 L2 V S)
      not: కొన్న పూలకూజా > కొన్నారు పూలకూజా / కొని పూలకూజా / కొనడం పూలకూజా @relative-by-verb-form(కొన్న)
    nested-clauses.3:
      say: T3 నిన్న=yesterday | V3 ఢీకొన్న=collide+ATTRIBUTIVE@nested-clauses | S2 లారీల=truck+PLURAL డ్రైవర్లు=driver+PLURAL | T2 ఇంకా=still | P2 ఆసుపత్రిలోనే=hospital+in+EMPHASIS | V2 ఉన్నారో=be+whether లేదో=not+whether | E [ నీకు=you+DATIVE ] | V తెలుసా=know+QUESTION ?
      clauses: 2=S 3=in-S2
      also: ((T3-V3-S2-(T2 P2)-V2 E) V / E V , T3 V3 S2 T2 P2 V2)
    nested-clauses.4:
      say: S3 నా=my ఎడిటర్=editor | C3 అనవసరమని=superfluous+QUOTATIVE | V3 భావించిన=consider-regard+ATTRIBUTIVE@nested-clauses | S2 అధ్యాయమే=chapter+EMPHASIS | E2 పాఠకులకు=reader+PLURAL+DATIVE | M2 [ అన్నిటికంటే=all+than>favorite ] ఎక్కువగా=more | V2 నచ్చినందుకు=like:నచ్చడం+because>favorite | E [ నాకు=i+DATIVE ] | C సంతోషంగా=glad | V ఉంది=be .
      clauses: 3=in-S2
      also:
        - ((S3-C3-V3-S2 E2 M2)-V2 E) C V
        - E C V , S3 C3 V3 S2 (E2 M2) V2
    nested-clauses.5:
      say: M3 మరీ=too తక్కువ=little-amount | V3 నిద్రపోయే=sleep+ATTRIBUTIVE@nested-clauses | E2 వారికి=they:వారు+DATIVE>people | S2 ఇన్ఫెక్షన్ల=infection+PLURAL ముప్పు=risk:ముప్పు>prone | C2 ఎక్కువని=more+that-clause | S డాక్టర్లు=doctor+PLURAL | V హెచ్చరిస్తున్నారు=warn .
      clauses: 2=O 3=in-E2
      also:
        - ((M3-V3-E2 S2)-C2 S) V
        - (S V , M3 V3 E2 S2 C2 / M3 V3 E2 S2 C2 V S)
      not: నిద్రపోయే > నిద్రపోతారు / నిద్రపోయి / నిద్రపోవడం @relative-by-verb-form(నిద్రపోయే)
    the-aside.1:
      say: O ఆ=that నిర్ణయం=decision , | X@aside-after-phrase ఉన్నమాట_చెప్పాలంటే=must+say , | M మరీ=too తొందరగా=quickly:తొందరగా , | Mb ఎలాంటి=any:ఎలాంటి సంప్రదింపులూ=consultation+PLURAL లేకుండా=without | V తీసుకున్నారు=take+PAST>make .
      also: (X , (O (M , Mb / Mb , M)) V / O , X , Mb , M V / O M , Mb V , X)
      not: లేకుండా > లేదు / లేని / లేవు @form-needed(ADVERBIAL)
    the-aside.2:
      say: S మా=our>my అన్నయ్య=older-brother — | X2 అన్నట్టు=incidentally@extra-information , | E2 అతనికి=he+DATIVE | S2 సుదీర్ఘమైన=long ప్రసంగాలంటే=speech+PLURAL+TOPIC | C2 అసహ్యం=abhor:అసహ్యం — | T దాదాపు=almost రెండు=two గంటలు=hour+PLURAL | V మాట్లాడాడు=speak+PAST .
      clauses: 2=main
      also: (S — X2 , (E2 S2) C2 — T V / S T V — X2 , (E2 S2) C2)
      not: అతనికి > అతను / అతన్ని / అతనితో @experiencer-case(DATIVE)
    the-aside.3:
      say: S [ ఆ=that ] కొండ=mountain రోడ్డు=road , | X@aside-after-phrase మీకు=you:మీరు+DATIVE గుర్తుండే=remember:గుర్తుండటం ఉంటుంది=be+FUTURE>probably , | T చలికాలంలో=winter+in | C ప్రమాదాలకు=accident+PLURAL+DATIVE>treacherous పెట్టింది_పేరు=notoriously:పెట్టింది_పేరు .
      also: (X , (S T) C / (S T) C , X / (S T) , X , C)
      not: మీకు > మీరు / మిమ్మల్ని @experiencer-case(DATIVE) / నీకు @polite-you(మీరు)
    the-aside.4:
      say: S ఆమెకూ=she+DATIVE+and [ వాళ్ళ=their>her ] అమ్మకూ=mother+DATIVE+and ఉన్న=exist+ATTRIBUTIVE పోలిక=resemblance , | X@aside-after-phrase [ నేను=i ] అతిగా_చెప్పడం_లేదు=exaggerate+not , | C నిజంగా=really విస్మయకరం=uncanny .
      also:
        - (X , S C / S C , X)
        - వాళ్ళ అమ్మకూ ఆమెకూ ఉన్న పోలిక, నేను అతిగా చెప్పడం లేదు, నిజంగా విస్మయకరం.
    the-aside.5:
      say: S మా=our పద్ధతి=method , | X@aside-after-phrase [ అసలు=even:అసలు ] దాన్ని=it+ACCUSATIVE పద్ధతి=method అనగలిగితే=call-name+can+if , | T మొదట్లో=at-first | C కాస్త=rather అస్తవ్యస్తంగా=haphazard | V ఉండేది=be+HABITUAL+PAST .
      also:
        - (T S , X , C V / X , (S T) C V / (S T) C V , X)
        - మా పద్ధతి, దాన్ని అసలు పద్ధతి అనగలిగితే, మొదట్లో కాస్త అస్తవ్యస్తంగా ఉండేది.
        - దాన్ని అసలు పద్ధతి అనగలిగితే, మా పద్ధతి మొదట్లో కాస్త అస్తవ్యస్తంగా ఉండేది.
        - మొదట్లో మా పద్ధతి, దాన్ని అసలు పద్ధతి అనగలిగితే, కాస్త అస్తవ్యస్తంగా ఉండేది.
    story.1:
      say: R3 తన=his:తన పాత్రలకు=character-story+PLURAL+DATIVE | V3 స్ఫూర్తినిచ్చిన=inspire+ATTRIBUTIVE | S2 స్నేహితులు=friend+PLURAL | M2 తమ=their:తమ చిత్రణకు=portrait+DATIVE | V2 నొచ్చుకుంటారేమోనని=resent+may+that-clause | S లియో=leo | V భయపడ్డాడు=fear-verb+PAST .
      clauses: 2=O 3=in-S2
    story.2:
      say: S ఆ=that నవల=novel , | X@aside-after-phrase ఒప్పుకోక_తప్పదు=admit+must , | O వాళ్ళ=their చాదస్తాలన్నిటినీ=idiosyncrasy+PLURAL+all | M వివరంగా=in-detail | V వర్ణించింది=describe+PAST .
    story.3:
      say: S2 అతని=his పొగరుబోతు=haughty రాణికి=queen+DATIVE మూలమైన=model-original నోవాక్_గారు=ms-novak | O2 కలవమని=meet+QUOTATIVE>see | V2 అడగడంతో=ask-request+because | E అతనికి=he+DATIVE>his | S కంగారు=consternation | V పుట్టింది=arise:పుట్టడం+PAST .
    story.4:
      say: S3 అందరూ=everyone | C3 గయ్యాళి=difficult:గయ్యాళి | V3 అనే=call-name+ATTRIBUTIVE | S2 ఆ=that రాణే=queen+EMPHASIS | C2 మీ=your:మీ పాత్రల్లో=character-story+PLURAL+among వివేకమున్న=sensible ఏకైక=sole పాత్ర=character-story | L2 అని=that-clause | S నేను=i | V అనుకుంటున్నాను=think .
      clauses: 2=O 3=in-S2
    story.5:
      say: T తర్వాత=then , | M ఒక్క=one నిందా=reproach+even వేయకుండా=without , | S ఆవిడ=she:ఆవిడ | R అతనికి=he+DATIVE | O నలభై=forty అక్షరదోషాల=spelling+mistake జాబితా=list | V అందించారు=hand-verb+PAST .
  questions:
    - రాణి గురించి నోవాక్ గారి అభిప్రాయం ఏమిటి? | ఆమెకు వివేకం ఉంది. | ఆమె క్రూరురాలు. | ఆమె విసుగు పుట్టిస్తుంది.
    - ఆవిడ లియోకు ఏం ఇచ్చారు? | తప్పుల జాబితా. | లాయర్ రాసిన ఉత్తరం. | సంతకం కోసం ఒక పుస్తకం.

near-misses:
  title: త్రుటిలో
  patterns:
    deciding-factor:
      name: అంతా దేనివల్ల మారిందో చెప్పడం
      shape: S+ఏ లేకపోతే , S V+ఏది
      notes: were-it-not-with(లేకపోతే) unreal-result-with(-ఏది)
      forms: లేకపోతే → లేకపోయి ఉంటే
    on-the-verge:
      name: జరగబోయే అంచున
      shape:
        - S … అంచున V
        - S O V+బోతుండగా … V
      notes: on-the-verge-with(అంచున) on-the-verge-with(-బోతుండగా) nearly-with(-అంత_పని)
  sentences:
    deciding-factor.1:
      say: S2 వార్షిక=annual సబ్సిడీయే=subsidy+EMPHASIS | V2 లేకపోతే=be+not+if@were-it-not-with(లేకపోతే) , | S థియేటర్=theater | T ఎప్పుడో=long-ago | V మూతపడేది=close:మూతపడటం+HABITUAL+PAST .
      also: (S2 V2 , T S V / S S2 V2 T V)
      not: లేకపోతే > లేని / లేదు / లేకపోవడం @were-it-not-with(లేకపోతే)
    deciding-factor.2:
      say: S2 మీ=your:మీ తెలివైన=wise సలహా=counsel | V2 లేకపోయి=be+not ఉంటే=AUXILIARY+if@were-it-not-with(లేకపోయి_ఉంటే) , | S [ నేను=i ] | O ఆ=that ఒప్పందంపై=contract+on | V సంతకం_చేసేదాన్ని=sign+HABITUAL+PAST .
      also:
        - (S2-V2 S O) V
        - తెలివైన మీ సలహా లేకపోయి ఉంటే, నేను ఆ ఒప్పందంపై సంతకం చేసేదాన్ని.
      not: సంతకం_చేసేదాన్ని > సంతకం_చేసేవాడిని @form-matches-speaker / సంతకం_చేశాను / సంతకం_చేసే @unreal-result-with(-ఏదాన్ని)
    deciding-factor.3:
      say: S2 గిన్నెలు=dishes కడిగే=wash+ATTRIBUTIVE రోజువారీ=daily చాకిరీ=drudgery | V2 లేకపోతే=be+not+if@were-it-not-with(లేకపోతే) , | S నా=my ఉద్యోగం=job | C పరిపూర్ణంగా=perfect | V ఉండేది=be+HABITUAL+PAST .
      also:
        - S S2 V2 C V
        - రోజువారీ గిన్నెలు కడిగే చాకిరీ లేకపోతే, నా ఉద్యోగం పరిపూర్ణంగా ఉండేది.
    deciding-factor.4:
      say: S2 మా=our గోల్_కీపర్=goalkeeper [ చూపిన=show+ATTRIBUTIVE ] విశేషమైన=remarkable చురుకుదనమే=agility+EMPHASIS | V2 లేకపోతే=be+not+if>without@were-it-not-with(లేకపోతే) , | S [ మేము=we+EXCLUSIVE ] | P ఫైనల్లో=final-match+in | V ఓడిపోయేవాళ్ళం=lose-game+HABITUAL+PAST .
      also: (S2-V2 S P) V
      not: ఓడిపోయేవాళ్ళం > ఓడిపోయాం / ఓడిపోతున్నాం / ఓడిపోయే @unreal-result-with(-ఏవాళ్ళం)
    deciding-factor.5:
      say: S2 [ ఆ=that ] బిడియమే=timidity+EMPHASIS | V2 లేకపోతే=be+not+if@were-it-not-with(లేకపోతే) , | M అతని=his సంగీత=music ప్రతిభ=aptitude [ గురించి=about ] | E అందరికీ=everyone+DATIVE | V తెలిసేది=know+HABITUAL+PAST .
      also:
        - (S2-V2 M E) V
        - అతని బిడియమే లేకపోతే, ఆ సంగీత ప్రతిభ గురించి అందరికీ తెలిసేది.
    on-the-verge.1:
      say: S2 కంపెనీ=company | P2 పతనం=collapse-noun అంచున=verge+on@on-the-verge-with(అంచున) | V2 ఉండగా=be+while | S [ ఒక=INDEFINITE ] దాత=philanthropist | O [ దాని=its ] అప్పులు=debt+PLURAL | V తీర్చారు=pay:తీర్చడం+PAST+HONORIFIC .
      also:
        - ((S2 P2) V2 (S O) V / S S2 P2 V2 O V)
        - పతనం అంచున ఉండగా ఒక దాత కంపెనీ అప్పులు తీర్చారు.
        - పతనం అంచున ఉండగా కంపెనీ అప్పులు ఒక దాత తీర్చారు.
      not: పతనం అంచున > అంచున పతనం @word-after-noun(అంచున) / పతనం అంచును / పతనం అంచుతో @on-the-verge-with(అంచున)
    on-the-verge.2:
      say: T2 ఇప్పుడు=now | P2 అంతరించిపోయే=extinction+ATTRIBUTIVE దశలో=verge:దశ+in@on-the-verge-with(-ఏ_దశలో) | V2 ఉన్న=be+ATTRIBUTIVE | M చేపలతో=fish+PLURAL+with | S ఈ=this నదులు=river+PLURAL | T ఒకప్పుడు=formerly | V కళకళలాడేవి=teem+HABITUAL+PAST .
      clauses: 2=in-M
      also: (T2-P2-V2-M S T) V
    on-the-verge.3:
      say: S [ నేను=i ] | O2 [ నా=my ] సహాయకుడిని=assistant+ACCUSATIVE | V2 మందలించబోతుండగా=rebuke+about-to+while@on-the-verge-with(-బోతుండగా) | O నా=my [ సొంత=own ] తప్పును=mistake+ACCUSATIVE | V గమనించాను=notice+PAST .
      also: O2 V2 (S O) V
      not: మందలించబోతుండగా > మందలించబోయే / మందలించడం / మందలించబోతోంది @on-the-verge-with(-బోతుండగా)
    on-the-verge.4:
      say: T ఏళ్ళ=year:ఏడు+PLURAL తరబడి=for-duration:తరబడి ఊహాగానాల=conjecture+PLURAL తర్వాత=after , | S శాస్త్రవేత్తలు=scientist+PLURAL | O2 [ ఆ=that ] రహస్యాన్ని=mystery+ACCUSATIVE | V2 ఛేదించే=unravel+ATTRIBUTIVE | P దశలో=verge:దశ+in@on-the-verge-with(-ఏ_దశలో) | V ఉన్నారు=be .
      clauses: 2=in-P
      also: (T S O2-V2-P) V
      not: ఛేదించే > ఛేదిస్తారు / ఛేదించి / ఛేదిస్తే @verb-form-before(దశలో,ATTRIBUTIVE)
    on-the-verge.5:
      say: M2 ఆ=that వార్తకు=news+DATIVE | S2 ఆమె=she | M2b ఎంతగా=how-much>so-degree | V2 ఉప్పొంగిపోయిందంటే=elated+say+if>elated+that-clause , | X [ దాదాపు=almost ] | V ఏడ్చినంత=cry+so-degree>tear పని_చేసింది=work-noun+do>verge@nearly-with(-అంత_పని) .
      also:
        - S2 M2 M2b V2 , X V
        - M2 M2b V2 , (S2 X) V
    story.1:
      say: S2 టామ్=tom | V2 నిద్రలోకి_జారుకోబోతుండగా=fall-asleep:నిద్రలోకి_జారుకోవడం+about-to+while | S అతని=his కుక్క=dog | M పిచ్చిగా=hysterically | V మొరగడం=bark | Vb మొదలుపెట్టింది=begin+PAST .
    story.2:
      say: O2 దాన్ని=it+ACCUSATIVE>animal | V2 శాంతపరచలేక=calm-verb+unable+CONVERB , | S అతను=he | M అయిష్టంగానే=reluctantly | Mb దాని=it వెంట=along>follow | P రెస్టారెంట్‌కు=restaurant+to | V వెళ్ళాడు=go+PAST>follow .
    story.3:
      say: P వంటగదిలో=kitchen+in | Pb వేడి=hot పొయ్యి=stove మీద=on | S కమిలిన=singe+ATTRIBUTIVE తువ్వాలు=towel | V అంటుకోబోతోంది=catch-fire+about-to .
    story.4:
      say: S2 ఆ=that సాహసి=heroic కుక్కే=dog+EMPHASIS | V2 లేకపోయి=be+not ఉంటే=AUXILIARY+if , | S టామ్=tom | O అంతా=everything | V పోగొట్టుకునేవాడు=lose+HABITUAL+PAST .
    story.5:
      say: L అయితే=however | S ఆ=that హీరో=hero-brave | O2 పొయ్యిని=stove+ACCUSATIVE | V2 పట్టించుకోకుండా=ignore:పట్టించుకోకపోవడం+CONVERB | P ఫ్రిజ్=refrigerator వైపు=toward | M ఆశగా=wistfully | V చూస్తూ_ఉండిపోయింది=gaze+PAST .
  questions:
    - అంటుకోబోతున్నది ఏమిటి? | తువ్వాలు. | కర్టెన్. | మెనూ.
    - కుక్కకు నిజంగా ఆసక్తి ఉన్నది దేని మీద? | ఫ్రిజ్ మీద. | పొగ మీద. | బయటున్న పిల్లి మీద.

economy:
  title: మాటల పొదుపు
  patterns:
    leaving-out-repeats:
      name: మళ్ళీ వచ్చే పదాలను వదిలేయడం
      shape: S O , S O V
      notes: repeat-left-out parallel-halves verb-last
    former-and-latter:
      name: ముందు చెప్పినవాటిని వరుసగా సూచించడం
      shape:
        - మొదటిది C , రెండోది C
        - S , S వరుసగా O , O V
      notes: former-latter-with(మొదటిది,రెండోది) respectively-with(వరుసగా)
  sentences:
    leaving-out-repeats.1:
      say: S2 కొందరు=some+people | P2 తోచినట్టు_చేయడంలో=spontaneity+in@repeat-left-out , | S మరికొందరు=other+people | P జాగ్రత్తగా=carefully రూపొందించుకున్న=plan-verb:రూపొందించుకోవడం దినచర్యలో=routine+in | O ఆనందం=happiness | V పొందుతారు=get>find .
      clauses: 2=main
      also: (S2 (P2 O) V , S P / O S2 P2 , S P V)
      not: పొందుతారు > పొందుతాడు / పొందుతుంది / పొందుతాయి @verb-agrees
    leaving-out-repeats.2:
      say: E మా=our>my చెల్లికి=younger-sister+DATIVE | M సైన్సులో=science+in@repeat-left-out , | Eb నాకు=i+DATIVE | Mb వంటలో=cooking+in | S నేర్పు=knack | V ఉంది=exist>have .
      also: (Eb Mb , E M S V / E M S V , Eb Mb / M E , Mb Eb S V)
      not: నాకు > నేను / నన్ను / నాతో @experiencer-case(DATIVE)
    leaving-out-repeats.3:
      say: O [ ఆ=that ] నవలను=novel+ACCUSATIVE | S మొదటి=first విమర్శకుడు=critic | C కవితాత్మకమని=lyrical+QUOTATIVE@repeat-left-out , | Sb రెండో=second ఆయన=he:ఆయన | Cb భావోద్వేగభరితమని=sentimental+QUOTATIVE , | Sc మూడో=third ఆయన=he:ఆయన | Cc విసుగెత్తించేదని=tedious+QUOTATIVE | V అన్నారు=call-name+PAST .
      also: (S O C , Sb Cb , Sc Cc V / (S O) C V , Sb Cb , Sc Cc)
    leaving-out-repeats.4:
      say: S [ మేము=we+EXCLUSIVE ] | R ప్రెజెంటేషన్‌కు=presentation+DATIVE | O రెండు=two గంటలు=hour+PLURAL@repeat-left-out , | Rb ప్రశ్నలకు=question+PLURAL+DATIVE | Ob పది=ten నిమిషాలు=minute+PLURAL మాత్రమే=only | V కేటాయించాం=allot+PAST .
      also:
        - (S R O V , Rb Ob / R S O , Rb Ob V / R O , Rb Ob S V / S O R , Ob Rb V)
        - R (S O) V , Rb Ob
      not: ప్రశ్నలకు > ప్రశ్నలు / ప్రశ్నలను / ప్రశ్నలతో @verb-takes-case(కేటాయించడం,DATIVE)
    leaving-out-repeats.5:
      say: O3 సమావేశం=meeting | V3 తప్పించుకోవడానికి=avoid:తప్పించుకోవడం+so-that | S ఆమె=she | O అనారోగ్యం=illness | V నటించగలిగేది=feign+can+PAST , | L2 కానీ=but | V2 వద్దనుకుంది=not+want+think>choose+not@repeat-left-out .
      clauses: 2=main
      also: ((O3-V3 S O) V , L2 V2 / O3 V3 O V , L2 S V2)
    former-and-latter.1:
      say: E నాకు=i+DATIVE | S ఒక=INDEFINITE పిల్లి=cat , [ ఒక=INDEFINITE ] కుక్క=dog | V ఉన్నాయి=exist>have ; | S2 మొదటిది=former-first@former-latter-with(మొదటిది,రెండోది) | C2 సోమరి=lazy , | S3 రెండోది=latter | C3 చురుకైనది=energetic .
      clauses: 2=main 3=main
      also: E S V ; S3 C3 , S2 C2
      not: రెండోది > రెండు / రెండో / రెండోవి @former-latter-with(మొదటిది,రెండోది)
    former-and-latter.2:
      say: P ప్రధాన=main భవనంలో=building+in , అనుబంధ_భవనంలో=annex+in | M వరుసగా=respectively@respectively-with(వరుసగా) | S ఇరవై=twenty , పన్నెండు=twelve గదులు=room+PLURAL | V ఉన్నాయి=exist>have .
      also: అనుబంధ భవనంలో, ప్రధాన భవనంలో వరుసగా పన్నెండు, ఇరవై గదులు ఉన్నాయి.
      not: వరుసగా > వరుసను / వరుసకు / వరుసతో @respectively-with(వరుసగా)
    former-and-latter.3:
      say: P2 ముఖస్తుతి=flattery , నిర్మొహమాటమైన=candid విమర్శల్లో=criticism+among>criticism+between | O2 [ ఒకటి=one ] | V2 ఎంచుకోవాల్సి=choose+must వస్తే=AUXILIARY+if , | S [ నేను=i ] | O రెండోదాన్నే=latter+ACCUSATIVE+EMPHASIS@former-latter-with(మొదటిది,రెండోది) | V ఇష్టపడతాను=prefer .
      also: (S P2 O2 V2 , O V / P2 O2 V2 , O S V / P2 S O2 V2 , O V)
    former-and-latter.4:
      say: S వాళ్ళ=their కొడుకు=son , కూతురు=daughter | M వరుసగా=respectively@respectively-with(వరుసగా) | O జంతుశాస్త్రం=zoology , మానవశాస్త్రం=anthropology | V చదువుతున్నారు=study+PROGRESSIVE .
      also: వాళ్ళ కూతురు, కొడుకు వరుసగా మానవశాస్త్రం, జంతుశాస్త్రం చదువుతున్నారు.
    former-and-latter.5:
      say: S [ మేము=we+EXCLUSIVE ] | O చెక్క=wood , ఉక్కు=steel రెండింటినీ=both+ACCUSATIVE | V పరిశీలించాం=consider+PAST , | L2 కానీ=but | S2 రెండోది=latter@former-latter-with(మొదటిది,రెండోది) మాత్రమే=only | C2 తగినంత=sufficiently మన్నికగా=durable | V2 ఉంది=be .
      clauses: 2=main
      also: O S V , L2 S2 C2 V2
      not: రెండోది > రెండు / రెండో / రెండోవి @former-latter-with(మొదటిది,రెండోది)
    story.1:
      say: S టామ్=tom , ఒమర్=omar | P సూప్=soup పోటీలో=contest+in | V పాల్గొన్నారు=take-part+PAST ; | S2 మొదటివాడు=former-first | M2@manner-after-subject ఆత్మవిశ్వాసంతో=confidently , | S3 రెండోవాడు=latter | M3@manner-after-subject పొరపాటున=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S టామ్=tom | O అరుదైన=rare మసాలాల=spice+PLURAL భారీ=formidable సేకరణను=collection+ACCUSATIVE , | Sb ఒమర్=omar | Ob ఒకే_ఒక్క=only-adj>sole ఉల్లిపాయను=onion+ACCUSATIVE | V తెచ్చారు=bring+PAST .
    story.3:
      say: M అందరికీ=everyone+DATIVE ఆశ్చర్యం=amazement కలిగిస్తూ=cause+CONVERB , | S వంటమనిషి=cook-noun , ఉపాధ్యాయుడు=teacher | Mb వరుసగా=respectively | P రెండో=second , మొదటి=first స్థానాల్లో=place:స్థానం+PLURAL+in | V నిలిచారు=finish-rank+PAST .
    story.4:
      say: S3 తాను=self>he | O3 టామ్=tom అదనపు=spare గిన్నెను=pot+ACCUSATIVE | P3 న్యాయనిర్ణేతల=judge-contest+PLURAL దగ్గరికి=near+to | V3 తీసుకెళ్ళానని=take-somewhere+that-clause>carry | V2 తెలిసి=know+CONVERB>discover | S ఒమర్=omar | V నిర్ఘాంతపోయాడు=aghast+be+PAST .
      clauses: 3=S2
    story.5:
      say: O తన=self చేతిలో=hand+in తానే=self+EMPHASIS ఓడిపోవడాన్ని=lose-game+ACCUSATIVE | S టామ్=tom | M పెద్దమనసుతో=magnanimous | V స్వీకరించాడు=accept:స్వీకరించడం+PAST>be , | L2 అందుకే=so | S2 అతను=he | O2 పతకాన్ని=medal+ACCUSATIVE , | S2b ఒమర్=omar | O2b పూలను=flower+PLURAL+ACCUSATIVE | V2 ఉంచుకున్నారు=keep+PAST .
      clauses: 2=main
  questions:
    - ఒమర్ ఎందుకు గెలిచాడు? | పొరపాటున టామ్ సూప్ వడ్డించాడు. | అరుదైన మసాలాలు వాడాడు. | న్యాయనిర్ణేతలకు ఉల్లిపాయలంటే ఇష్టం.
    - ఒమర్ ఏం ఉంచుకున్నాడు? | పూలు. | పతకం. | గిన్నె.

the-last-word:
  title: చివరి మాట
  patterns:
    conceding-then-returning:
      name: ఒక విషయం ఒప్పుకుని, మన మాటకు తిరిగి రావడం
      shape:
        - S C+ఏ , కానీ S V
        - … V+అన్నది నిజమే , అయినా S V
      notes: concede-return-with(నిజమే,కానీ) concede-return-with(కావచ్చు,కానీ)
    all-the-more:
      name: మరింత బలపరిచే కారణం చెప్పడం
      shape:
        - … V కాబట్టి S మరింత C
        - … V+డం వల్ల S మరింత C
      notes: all-the-more-with(మరింత) reason-with(కాబట్టి)
  sentences:
    conceding-then-returning.1:
      say: X@comment-first [ నిజమే=admittedly@concede-return-with(నిజమే,కానీ) ] , | S ఈ=this పద్ధతి=method | C కాలం_చెల్లినదే=outmoded+EMPHASIS , | L2 కానీ=but | T2 ఇప్పటికీ=still:ఇప్పటికీ | M2 [ మిగతా=other:మిగతా ] అన్నిటికంటే=all+than | M2b బాగా=well | V2 పనిచేస్తుంది=work-function .
      clauses: 2=main
      also:
        - (X , S C / S C , X) , L2 (T2 M2) M2b V2
        - X , C , L2 (S T2 M2) M2b V2
      not: కానీ > కంటే / కాక / కోసం @concede-return-with(నిజమే,కానీ)
    conceding-then-returning.2:
      say: O3 చాలా=many పనులను=task+PLURAL+ACCUSATIVE | V3 యాంత్రీకరించవచ్చన్నది=automate+can+that-clause | C నిజమే=true+EMPHASIS@concede-return-with(నిజమే,అయినా) , | L2 అయినా=nevertheless>but | S2 మానవ=human విచక్షణే=judgment+EMPHASIS | T2 ఇప్పటికీ=still:ఇప్పటికీ>remain | C2 అత్యంత_కీలకం=paramount .
      clauses: 2=main 3=S
      also: O3 V3 C , L2 T2 S2 C2
      not: అయినా > అయిన / అయ్యే / అయి @concede-return-with(నిజమే,అయినా)
    conceding-then-returning.3:
      say: S అతను=he | C ఏకాంతజీవి=recluse | V కావచ్చు=be+may@concede-return-with(కావచ్చు,కానీ) , | L2 కానీ=but | R3 పొరుగువారికి=neighbor+DATIVE | V3 సహాయం_చేయడానికి=help+DATIVE | T2 ఎప్పుడూ=always>never | V2 నిరాకరించలేదు=refuse+not+PAST .
      clauses: 2=main 3=O2
      also:
        - S C V , L2 (T2 R3) V3 V2
        - C V , L2 (S R3-V3 T2) V2
    conceding-then-returning.4:
      say: S3 [ నువ్వు=you ] | V3 అలసిపోయావని=tired+be+that-clause | V ఒప్పుకుంటాను=concede+i@concede-return-with(ఒప్పుకుంటాను,కానీ) , | L2 కానీ=but | M2 నీ=your కించపరిచే=disparaging వ్యాఖ్యలకు=remark+PLURAL+DATIVE | S2 అది=that:అది | C2 సాకు=excuse-verb:సాకు | X2 కాదు=not .
      clauses: 2=main 3=O
      also:
        - S3 V3 V , L2 S2 M2 C2 X2
        - నువ్వు అలసిపోయావని ఒప్పుకుంటాను, కానీ కించపరిచే నీ వ్యాఖ్యలకు అది సాకు కాదు.
        - V , S3 V3 , L2 (S2 M2) C2 X2
      not: అలసిపోయావని > అలసిపోయి / అలసిపోయిన / అలసిపోతూ @that-clause-with(అని)
    conceding-then-returning.5:
      say: E3 మాకు=we+EXCLUSIVE+DATIVE | S3 సంకోచాలు=qualm+PLURAL | V3 ఉన్న=exist+ATTRIBUTIVE>have | S మాట=word>of-course | C నిజమే=true+EMPHASIS>of-course@concede-return-with(నిజమే,కానీ) , | L2 కానీ=but | S4 ప్రణాళిక=plan | V4 ఫలించిందన్నది=succeed+that-clause | X2 [ మాత్రం=CONTRAST>remain ] | C2 వాస్తవం=fact .
      clauses: 2=main 3=in-S 4=S2
      also: E3 S3 V3 S C , L2 S4 X2 V4 C2
    all-the-more.1:
      say: M2 ఆదర్శంగా_తీసుకోవడానికి=emulate+so-that | S2 ఎవరూ=nobody | V2 లేరు=exist+not>have | L2 కాబట్టి=because:కాబట్టి | S ఆమె=her విజయం=success | C మరింత=all-the-more@all-the-more-with(మరింత) విశేషమైనది=remarkable .
      also: ((M2 S2)-V2-L2 S) C
      not: మరింత విశేషమైనది > విశేషమైనది మరింత @word-before-word(మరింత,విశేషమైనది) / మరిన్ని విశేషమైనది / మరో విశేషమైనది @all-the-more-with(మరింత)
    all-the-more.2:
      say: P2 ఇంటి=house నిండా=full | S2 పిల్లలు=child+PLURAL | V2 ఉండటం=be+VERBAL_NOUN | L2 వల్ల=because:వల్ల | S [ ఆ=that ] నిశ్శబ్దం=silence | M మరింత=all-the-more@all-the-more-with(మరింత) | V కలవరపెట్టింది=unnerving+be+PAST .
      also: ((P2 S2)-V2-L2 S) M V
    all-the-more.3:
      say: S2 మీరు=you:మీరు+POLITE | C2 ఇంత=so-degree:ఇంత బిజీగా=busy | V2 ఉంటారు=be | L2 కాబట్టి=because:కాబట్టి | S మీ=your:మీ రాక=visit-noun | E నాకు=i+DATIVE | C మరింత=all-the-more@all-the-more-with(మరింత) విలువైనది=precious>value-verb .
      also: (S2-C2-V2-L2 S E) C
      not: మరింత విలువైనది > విలువైనది మరింత @word-before-word(మరింత,విలువైనది) / మరిన్ని విలువైనది / మరో విలువైనది @all-the-more-with(మరింత)
    all-the-more.4:
      say: P2 కచ్చితత్వం=accuracy గురించిన=about పుస్తకంలో=book+in | V2 కనిపించడం=appear+VERBAL_NOUN | L2 వల్ల=because:వల్ల | S ఆ=that తప్పు=mistake | C మరింత=all-the-more@all-the-more-with(మరింత) విడ్డూరంగా=ironic | V ఉంది=be .
      also: (S P2) V2 L2 C V
    all-the-more.5:
      say: P2 చుట్టుపక్కల=vicinity | S2 మరొకటి=other:మరొకటి | V2 లేదు=exist+not | L2 కాబట్టి=because:కాబట్టి | S ఈ=this గ్రంథాలయం=library | E మనకు=we:మనం+DATIVE | C మరింత=all-the-more@all-the-more-with(మరింత) అవసరం=necessity>need .
      also: ((P2 S2)-V2-L2 S E) C
      not: మరింత అవసరం > అవసరం మరింత @word-before-word(మరింత,అవసరం) / మరిన్ని అవసరం / కంటే అవసరం @all-the-more-with(మరింత)
    story.1:
      say: T ఈ=this ఊరికి=town+to వచ్చిన=come+ATTRIBUTIVE>arrive పదేళ్ళ=ten+year తర్వాత=after | S మియా=mia | O స్నేహితులందరినీ=friend+PLURAL+all | P విందుకు=dinner:విందు+to | V పిలిచింది=invite+PAST .
    story.2:
      say: O3 మిమ్మల్ని=you-plural+ACCUSATIVE | T3 తరచుగా=often | V3 ఎదురుచూసేలా_చేసిన=wait+CAUSATIVE | S మాట=word>admittedly | C నిజమే=admittedly , | L2 కానీ=but | T2 ఈ_రాత్రి=tonight | M2 అందరికంటే=everyone+than ముందు=before>first | S2 నేనే=i+EMPHASIS | V2 వచ్చాను=come+PAST>arrive .
      clauses: 2=main 3=in-S
    story.3:
      say: S2 నేను=i | P2 ఇక్కడికి=here+to | C2 అపరిచితురాలిగా=stranger:అపరిచితురాలు+as | V2 వచ్చాను=come+PAST | L2 కాబట్టి=because:కాబట్టి | S మీ=your:మీ స్నేహం=friendship | C మరింత=all-the-more విలువైనది=precious .
    story.4:
      say: M అప్రకటిత=tacit ఒప్పందం=agreement ప్రకారం=in-accordance-with , | S2 లియో=leo | O2 ఆమె=her వాచీని=watch-noun+ACCUSATIVE | M2 గంట=hour ముందుకు=ahead | V2 తిప్పిన=set-clock:తిప్పడం+ATTRIBUTIVE | O సంగతి=matter:సంగతి>that-clause | S ఎవరూ=nobody | V ప్రస్తావించలేదు=mention+not+PAST .
      clauses: 2=in-O
    story.5:
      say: X ప్రియమైన=dear మియా=mia , | S మీరు=you:మీరు | T ప్రతిసారీ=always:ప్రతిసారీ | M సమయానికి=on-time>punctual | V రాకపోవచ్చు=come+not+may , | L2 కానీ=but | S2 మీ=you:మీరు కోసం=for నిరీక్షణ=wait-noun | T2 ఎప్పుడూ=always | C2 సార్థకమే=worth:సార్థకం+EMPHASIS .
      clauses: 2=main
  questions:
    - మియా ఏ సందర్భాన్ని జరుపుకుంది? | ఊరికి వచ్చి పదేళ్ళు కావడం. | తన పుట్టినరోజు. | కొత్త స్టూడియో ప్రారంభం.
    - ఆమె అందరికంటే ముందు ఎలా వచ్చింది? | లియో ఆమె వాచీలో సమయం మార్చాడు. | ఆమె టాక్సీలో వచ్చింది. | మిగతావాళ్ళు దారి తప్పారు.
