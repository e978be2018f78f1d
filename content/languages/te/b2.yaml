imagining:
  title: ఊహలు
  patterns:
    unreal-condition:
      name: వేరే పరిస్థితిని ఊహించడం
      shape: … V+తే S V+ఏవాడు
      notes: unreal-condition-with(-తే) unreal-result-with(-ఏవాడు) past-form-for-unreal
      forms:
        - నేను → కొనేవాడిని, కొనేదాన్ని
        - మేము → కొనేవాళ్ళం
        - అవి → బతికేవి, బతికేవి కావు
    making-wishes:
      name: కోరికను చెప్పడం
      shape: S V+తే బాగుండేది
      notes: wish-with(బాగుండేది) verb-form-before(బాగుండేది,CONDITIONAL)
      forms:
        - ఉంది → ఉంటే బాగుండేది
        - పెట్టదు → పెట్టకపోతే బాగుండేది
  sentences:
    unreal-condition.1:
      say: E2 [ నాకు=i+DATIVE ] | S2 ఎక్కువ=more సమయం=time | V2 ఉంటే=exist+if>have+if , | O మరో=other:మరో భాష=language | V నేర్చుకునేదాన్ని=learn+i+HABITUAL+PAST@unreal-result-with(-ఏదాన్ని) .
      also:
        - ((E2 S2)-V2 O) V
        - నాకు సమయం ఎక్కువ ఉంటే, మరో భాష నేర్చుకునేదాన్ని.
      not: నేర్చుకునేదాన్ని > నేర్చుకునేవాడిని @form-matches-speaker / నేర్చుకునే / నేర్చుకుంటూ @unreal-result-with(-ఏదాన్ని)
    unreal-condition.2:
      say: S2 [ నువ్వు=you ] | C2 కోటీశ్వరుడివి=millionaire+SECOND_PERSON | V2 అయితే=be+if@unreal-condition-with(అయితే) | O ఏం=what:ఏం | V చేసేవాడివి=do+you+HABITUAL+PAST@unreal-result-with(-ఏవాడివి) ?
      also: C2 V2 S2 O V
      not: చేసేవాడివి > చేసేదానివి @form-matches-listener / చేసేవాడిని / చేసేవాడు @verb-agrees
    unreal-condition.3:
      say: S2 [ మా=our ] జీతాలు=salary+PLURAL | C2 ఎక్కువగా=high | V2 ఉంటే=be+if , | O [ ఇంకా=more:ఇంకా ] పెద్ద=big ఫ్లాట్=apartment | V కొనేవాళ్ళం=buy+we+HABITUAL+PAST@unreal-result-with(-ఏవాళ్ళం) .
      also: మా జీతాలు ఇంకా ఎక్కువగా ఉంటే, పెద్ద ఫ్లాట్ కొనేవాళ్ళం.
    unreal-condition.4:
      say: P2 ఈ=this సొరంగంలో=tunnel+in | S2 మంచి=good వెలుతురు=lighting | V2 ఉంటే=exist+if>have+if , | E సైకిల్_తొక్కేవారికి=cyclist+DATIVE | C [ మరింత=more:మరింత ] సురక్షితంగా=safe | V అనిపించేది=feel+HABITUAL+PAST@unreal-result-with(-ఏది) .
      also:
        - ((P2 S2)-V2 E) C V
        - ఈ సొరంగంలో మరింత మంచి వెలుతురు ఉంటే, సైకిల్ తొక్కేవారికి సురక్షితంగా అనిపించేది.
        - ఈ సొరంగంలో మంచి వెలుతురు ఉంటే, మరింత సురక్షితంగా సైకిల్ తొక్కేవారికి అనిపించేది.
    unreal-condition.5:
      say: S2 తేనెటీగలు=bee+PLURAL | V2 మాయమైపోతే=disappear+if , | S చాలా=many మొక్కల=plant+PLURAL జాతులు=species+PLURAL | V బతికేవి=survive+HABITUAL+PAST@unreal-result-with(-ఏవి) | X కావు=not+PLURAL .
      also:
        - S S2 V2 V X
        - తేనెటీగలు మాయమైపోతే, మొక్కల జాతులు చాలా బతికేవి కావు.
      not: బతికేవి కావు > బతికేది కావు / బతికేవారు కావు @verb-agrees / కావు బతికేవి @negation-last
    making-wishes.1:
      say: E2 [ నాకు=i+DATIVE ] | T2 ఉదయం=morning | S2 ఎక్కువ=more శక్తి=energy | V2 ఉంటే=exist+if>have | V బాగుండేది=good+be>wish@wish-with(బాగుండేది) .
      also:
        - (E2 T2 S2) V2 V
        - నాకు ఉదయం శక్తి ఎక్కువ ఉంటే బాగుండేది.
        - ఉదయం నాకు శక్తి ఎక్కువ ఉంటే బాగుండేది.
      not: ఉంటే > ఉంది / ఉండి / ఉన్న @verb-form-before(బాగుండేది,CONDITIONAL)
    making-wishes.2:
      say: S2 నా=my రూమ్‌మేట్=roommate | M2 అంత=so-degree గట్టిగా=loudly | V2 గురక_పెట్టకపోతే=snore+not+if | V బాగుండేది=good+be>wish@wish-with(బాగుండేది) .
      also: M2 S2 V2 V
      not: గురక_పెట్టకపోతే > గురక_పెట్టదు / గురక_పెట్టని / గురక_పెట్టలేదు @verb-form-before(బాగుండేది,CONDITIONAL)
    making-wishes.3:
      say: P3 ఆసుపత్రిలో=hospital+in | S3 [ తన=her:తన ] పనివేళలు=schedule | C3 మరింత=more:మరింత వెసులుబాటుగా=flexible | V3 ఉంటే=be+if | V2 బాగుండేదని=good+be+that-clause>wish@wish-with(బాగుండేది) | S సారా=sara | V అనుకుంటోంది=think>wish .
      clauses: 2=O 3=under-2
      also:
        - ((P3 S3)-C3-V3-V2 S) V
        - (S V , (P3 S3) C3 V3 V2 / (P3 S3) C3 V3 V2 V S)
    making-wishes.4:
      say: S2 నువ్వు=you [ కూడా=also ] | M2 మాతో=we+with | O2 ఈ=this ఇంద్రధనుస్సు=rainbow | V2 చూడగలిగితే=see+can+if | V బాగుండేది=good+be>wish@wish-with(బాగుండేది) .
      also: (S2 M2 O2) V2 V
      not: చూడగలిగితే > చూడగలవు / చూడగలిగే / చూడగలిగి @verb-form-before(బాగుండేది,CONDITIONAL)
    making-wishes.5:
      say: P3 ప్రశాంతమైన=quiet శివారులో=suburb+in | V3 ఉంటే=live:ఉండటం+if | V2 బాగుండేదని=good+be+that-clause>wish@wish-with(బాగుండేది) | E [ మీకు=you:మీరు+DATIVE ] | T ఎప్పుడైనా=ever | V అనిపిస్తుందా=feel+QUESTION>wish ?
      clauses: 2=S 3=under-2
      also:
        - (P3-V3-V2 E T) V
        - (E T) V , P3 V3 V2
    story.1:
      say: M అలసటగా=tired , దిగాలుగా=gloomy | S టామ్=tom | P వేడెక్కిన=hot:వేడెక్కిన వంటగదిలో=kitchen+in | O బంగాళాదుంపల=potato+PLURAL | V తొక్క_తీస్తున్నాడు=peel+PROGRESSIVE .
    story.2:
      say: E2 నాకు=i+DATIVE | M2 రెస్టారెంట్=restaurant బదులు=instead-of | S2 ఒక=INDEFINITE విహారనౌక=yacht | V2 ఉంటే=exist+if>have | V బాగుండేది=good+be>wish .
    story.3:
      say: E2 నీకు=you+DATIVE | S2 విహారనౌక=yacht | V2 ఉంటే=exist+if>have+if , | T రోజంతా=day+all | O ఏం=what:ఏం | V చేసేవాడివి=do+you ?
    story.4:
      say: P2 ఏదైనా=any దీవికి=island+to | V2 వెళ్ళి=go+CONVERB>sail , | R గ్రామస్థులకు=villager+PLURAL+for | O చేపల=fish పులుసు=stew | V వండిపెట్టేవాడిని=cook+APPLICATIVE+i .
    story.5:
      say: X అభినందనలు=congratulations , | S నువ్వు=you | T ఇప్పుడే=just | O మరో=other:మరో రెస్టారెంట్=restaurant | V తెరిచావు=open+PAST !
  questions:
    - కలలు కంటూ టామ్ ఏం చేస్తున్నాడు? | బంగాళాదుంపల తొక్క తీస్తున్నాడు. | గిన్నెలు కడుగుతున్నాడు. | బ్రెడ్ చేస్తున్నాడు.
    - దీవిలో టామ్ ఏం చేసేవాడు? | జనానికి వండిపెట్టేవాడు. | బీచ్‌లో నిద్రపోయేవాడు. | ఇల్లు కట్టేవాడు.

regrets:
  title: పశ్చాత్తాపాలు
  patterns:
    unreal-past:
      name: వేరే గతాన్ని ఊహించడం
      shape: … V+ఇ ఉంటే S V+ఏవాడు
      notes: unreal-past-with(-ఇ_ఉంటే) unreal-result-with(-ఏవాడు)
      forms:
        - బయలుదేరడం → బయలుదేరి ఉంటే
        - రావడం → వచ్చి ఉంటే, రాకపోయి ఉంటే
    past-mistakes:
      name: ఏం చేసి ఉండాల్సింది
      shape:
        - S O V+ఆల్సింది
        - S O V+కుండా ఉండాల్సింది
      notes: should-have-with(-ఆల్సింది) word-never-changes(-ఆల్సింది)
      forms:
        - చదవాలి → చదవాల్సింది
        - స్పందించాలి → స్పందించాల్సింది
  sentences:
    unreal-past.1:
      say: S2 [ నేను=i ] | T2 ముందే=earlier>early | V2 బయలుదేరి=leave ఉంటే=AUXILIARY+if@unreal-past-with(-ఇ_ఉంటే) , | O రైలు=train | V అందుకునేదాన్ని=catch-transport+i+HABITUAL+PAST .
      also: ((S2 T2) V2 , O V / T2 V2 , (S2 O) V)
      not: బయలుదేరి ఉంటే > ఉంటే బయలుదేరి @word-before-word(బయలుదేరి,ఉంటే) / బయలుదేరాను ఉంటే / బయలుదేరిన ఉంటే @unreal-past-with(-ఇ_ఉంటే)
    unreal-past.2:
      say: S2 [ నువ్వు=you ] | O2 రెసిపీని=recipe+ACCUSATIVE | V2 అనుసరించి=follow ఉంటే=AUXILIARY+if@unreal-past-with(-ఇ_ఉంటే) , | S పాన్‌కేకులు=pancake+PLURAL | V మాడేవి=burn-intransitive+HABITUAL+PAST | X కావు=not+PLURAL .
      also: ((S2 O2)-V2 S) V X
    unreal-past.3:
      say: S2 [ మనం=we:మనం+INCLUSIVE ] | O2 వేరే=other దారి=route | V2 ఎంచుకుని=choose ఉంటే=AUXILIARY+if@unreal-past-with(-ఇ_ఉంటే) , | T త్వరగా=soon | V చేరుకునేవాళ్ళం=arrive+we+HABITUAL+PAST .
      also: (O2 S2 V2 , T V / O2 V2 , (S2 T) V)
      not: చేరుకునేవాళ్ళం > చేరుకున్నాం / చేరుకుంటున్నాం / చేరుకునే @unreal-result-with(-ఏవాళ్ళం)
    unreal-past.4:
      say: S2 హెలికాప్టర్=helicopter | V2 రాకపోయి=come+not ఉంటే=AUXILIARY+if@unreal-past-with(-ఇ_ఉంటే) , | S నావికులు=sailor+PLURAL | V మునిగిపోయేవారు=drown+HABITUAL+PAST .
      also: S S2 V2 V
      not: రాకపోయి > రాలేదు / రాదు / రాని @unreal-past-with(రాకపోయి_ఉంటే)
    unreal-past.5:
      say: S2 యజమాని=employer | O2 ఎక్కువ=more జీతం=salary>pay | V2 ఇచ్చి=give>pay ఉంటే=AUXILIARY+if@unreal-past-with(-ఇ_ఉంటే) , | S ఆమె=she | V రాజీనామా_చేసేదా=resign+HABITUAL+PAST+QUESTION ?
      also:
        - ((S2 O2)-V2 S) V
        - యజమాని జీతం ఎక్కువ ఇచ్చి ఉంటే, ఆమె రాజీనామా చేసేదా?
        - ఆమె యజమాని జీతం ఎక్కువ ఇచ్చి ఉంటే రాజీనామా చేసేదా?
    past-mistakes.1:
      say: S [ నేను=i ] | O ఒప్పందాన్ని=contract+ACCUSATIVE | M మరింత=more:మరింత జాగ్రత్తగా=carefully | V చదవాల్సింది=read+should+PAST@should-have-with(-ఆల్సింది) .
      also: (S O M) V
      not: చదవాల్సింది > చదవాల్సాను @word-never-changes(-ఆల్సింది) / చదవాలి ఉంది / చదవాల్సిన @should-have-with(-ఆల్సింది)
    past-mistakes.2:
      say: O2 ఈ=this మందు=medication | V2 వేసుకునే=take-medicine+ATTRIBUTIVE | L2 ముందు=before | S [ మీరు=you:మీరు+POLITE ] | O డాక్టర్‌ను=doctor+ACCUSATIVE | V సంప్రదించాల్సింది=consult+should+PAST@should-have-with(-ఆల్సింది) .
      also: (O2-V2-L2 S O) V
    past-mistakes.3:
      say: S [ మనం=we:మనం+INCLUSIVE ] | O పొదుపు_డబ్బు=savings అంతా=all:అంతా | M ఫర్నిచర్=furniture మీద=on | V ఖర్చు_చేయకుండా=spend+not | Vb ఉండాల్సింది=AUXILIARY+should+PAST@should-have-with(-ఆల్సింది) .
      also: (S O M) V Vb
      not: ఖర్చు_చేయకుండా > ఖర్చు_చేయలేదు / ఖర్చు_చేయం / ఖర్చు_చేయని @negation-with(-కుండా)
    past-mistakes.4:
      say: M లోపమున్న=faulty కేబుళ్ళ=cable+PLURAL గురించి=about | S తయారీదారు=manufacturer | O కస్టమర్లను=customer+PLURAL+ACCUSATIVE | V హెచ్చరించాల్సింది=warn+should+PAST@should-have-with(-ఆల్సింది) .
      also: (M S O) V
      not: హెచ్చరించాల్సింది > హెచ్చరించాల్సాడు @word-never-changes(-ఆల్సింది) / హెచ్చరించాలి ఉంది / హెచ్చరించాల్సిన @should-have-with(-ఆల్సింది)
    past-mistakes.5:
      say: R ఆవిడ=her:ఆవిడ విమర్శకు=criticism+to | S [ నేను=i ] | M మరింత=more:మరింత ప్రశాంతంగా=calmly | V స్పందించాల్సిందా=respond+should+PAST+QUESTION@should-have-with(-ఆల్సింది) ?
      also: (R S M) V
    story.1:
      say: S2 సిల్వా_గారు=mr-silva | P2 సుదీర్ఘమైన=long ప్రయాణం=trip నుంచి=from | V2 తిరిగి_వచ్చేసరికి=return+when-link , | S తోట=garden | M కలుపుతో=weed+with | V నిండిపోయింది=full+become .
    story.2:
      say: X క్షమించండి=sorry , | S నేను=i | O మీ=your:మీ తోటను=garden+ACCUSATIVE | V నిర్లక్ష్యం_చేయకుండా=neglect+not | Vb ఉండాల్సింది=AUXILIARY+should+PAST .
    story.3:
      say: T అంతలో=then:అంతలో | E వాళ్ళకు=they+DATIVE | P పొదల_కంచె=hedge వెనుక=behind | S ఒక=INDEFINITE భారీ=enormous గుమ్మడికాయ=pumpkin | V కనిపించింది=appear+PAST>discover .
    story.4:
      say: S2 నేను=i | P2 ఇక్కడ=here | V2 ఉండి=be ఉంటే=AUXILIARY+if , | M కలుపుతో=weed+with పాటు=together:పాటు | O ఈ=this మొక్కనూ=plant+ACCUSATIVE+also | V తీసేసేవాడిని=remove+i .
    story.5:
      say: S గుమ్మడికాయ=pumpkin | O బహుమతి=prize | V గెలుచుకుంది=win+PAST , | T2 ఇప్పుడు=now | S2 ఒమర్=omar | O2 తాను=self తోటమాలినని=gardener+QUOTATIVE | M2 గర్వంగా=proudly | V2 చెప్పుకుంటాడు=say+REFLEXIVE>call-name .
      clauses: 2=main
  questions:
    - గుమ్మడికాయ ఎక్కడ కాసింది? | పొదల కంచె వెనుక. | గేటు పక్కన. | బెంచీ కింద.
    - గుమ్మడి మొక్క ఎందుకు బతికింది? | ఒమర్ తోటను నిర్లక్ష్యం చేశాడు. | ఒమర్ రోజూ నీళ్ళు పోశాడు. | సిల్వా గారు దాన్ని కప్పి ఉంచారు.

getting-things-done:
  title: పనులు చేయించడం
  patterns:
    having-things-done:
      name: ఇతరులతో పని చేయించడం
      shape: S O V+ఇంచాను
      notes: have-done-with(-ఇంచు) verb-last
      forms:
        - చేయడం → చేయించడం
        - వేయడం → వేయించడం
        - చేయించడం → చేయించుకోవడం
    making-and-letting:
      name: చేయించడం, చేయనివ్వడం
      shape:
        - S E చేత O V+ఇంచాడు
        - S O+ను V+నిస్తాడు
      notes: causative-with(-ఇంచు) permission-with(-నివ్వు)
      forms:
        - మార్చడం → మార్పించడం
        - నమలడం → నమలనివ్వడం
  sentences:
    having-things-done.1:
      say: S [ నేను=i ] | P మార్కెట్=market దగ్గరి=near దుకాణంలో=store+in | O [ నా=my ] ల్యాప్‌టాప్=laptop | V బాగు_చేయించాను=repair+CAUSATIVE+PAST@have-done-with(-ఇంచు) .
      also: (S P O) V
      not: బాగు_చేయించాను > బాగు_అయ్యాను / బాగు_చేయబడ్డాను @have-done-with(-ఇంచు) / బాగు_చేయించింది @verb-agrees
    having-things-done.2:
      say: S [ మేము=we+EXCLUSIVE ] | T వచ్చే=next వారం=week | O వంటగది=kitchen పైకప్పుకు=ceiling+DATIVE | V రంగు_వేయిస్తున్నాం=paint+CAUSATIVE@have-done-with(-ఇంచు) .
      also: (S T O) V
      not: రంగు_వేయిస్తున్నాం > రంగు_వేయబడుతున్నాం @have-done-with(-ఇంచు) / రంగు_వేయించాం @tense-matches-time / రంగు_వేయిస్తోంది @verb-agrees
    having-things-done.3:
      say: S [ నేను=i ] | O [ నా=my ] డిప్లొమాను=diploma+ACCUSATIVE | M ఇంగ్లీషులోకి=english+into | P ఎక్కడ=where | V అనువాదం_చేయించుకోవచ్చు=translate:అనువాదం_చేయడం+CAUSATIVE+can@have-done-with(-ఇంచు) ?
      also: (S O M P) V
    having-things-done.4:
      say: S [ మీరు=you:మీరు+POLITE ] | T చలికాలానికి=winter+DATIVE ముందే=before+EMPHASIS | O [ మీ=your:మీ ] పొగగొట్టాన్ని=chimney+ACCUSATIVE | V శుభ్రం_చేయించాలి=clean-verb+CAUSATIVE+should@have-done-with(-ఇంచు) .
      also: (S T O) V
    having-things-done.5:
      say: S నోవాక్_గారు=ms-novak | M సదస్సు=conference కోసం=for | O కొత్త=new బ్రోచర్లు=brochure+PLURAL | V అచ్చు_వేయించారు=print:అచ్చు_వేయడం+CAUSATIVE+PAST@have-done-with(-ఇంచు) .
      also: (S M O) V
      not: అచ్చు_వేయించారు > అచ్చు_అయ్యారు / అచ్చు_వేయబడ్డారు @have-done-with(-ఇంచు) / అచ్చు_వేయించాయి @verb-agrees
    making-and-letting.1:
      say: S క్లయింట్=client | E మా=we+EXCLUSIVE చేత=by | O@object-before-verb డిజైన్‌ను=design+ACCUSATIVE | T మూడుసార్లు=three+time-occasion | V మార్పించాడు=change+CAUSATIVE+PAST@causative-with(-ఇంచు) .
      also: (S E O T) V
      not: మార్పించాడు > మార్చాడు / మారాడు / మార్చడం చేశాడు @causative-with(-ఇంచు)
    making-and-letting.2:
      say: S [ మా=our>my ] ఇంటి_యజమానురాలు=landlady | O [ నన్ను=i+ACCUSATIVE ] | Ob సైకిల్=bicycle | P సెల్లార్‌లో=cellar+in | V పెట్టుకోనిస్తుంది=keep-store+let@permission-with(-నివ్వు) .
      also: (S O Ob P) V
    making-and-letting.3:
      say: S ఈ=this రాగం=melody | R [ నాకు=i+DATIVE ] | T ఎప్పుడూ=always | O నా=my భార్యను=wife+ACCUSATIVE | V గుర్తు_చేస్తుంది=remember+CAUSATIVE>think@transitive-pair(గుర్తు_రావడం,గుర్తు_చేయడం) .
      also: (S R T O) V
    making-and-letting.4:
      say: X [ దయచేసి=please ] | O నీ=your కుక్కను=dog+ACCUSATIVE | Ob తివాచీ=rug | V నమలనివ్వకు=chew+let+not+IMPERATIVE@permission-with(-నివ్వు) .
      also: ((X O Ob) V / O Ob V , X)
      not: నమలనివ్వకు > నమలడం ఇవ్వకు / నములుతుంది ఇవ్వకు / ఇవ్వకు నమలడం @permission-with(-నివ్వు)
    making-and-letting.5:
      say: S సారా=sara , | Sb ఒమర్=omar | T నిన్న=yesterday | O [ తమ=their:తమ ] కూతురిని=daughter+ACCUSATIVE | Ob కేకు=cake | V అలంకరించనిచ్చారు=decorate+let+PAST@permission-with(-నివ్వు) .
      also: ((S , Sb / Sb , S) T O Ob) V
      not: అలంకరించనిచ్చారు > అలంకరించడం ఇచ్చారు / అలంకరించింది ఇచ్చారు @permission-with(-నివ్వు) / అలంకరించనిచ్చింది @verb-agrees
    story.1:
      say: M బడి=school కచేరీ=concert కోసం=for | S ఒమర్=omar | O తన=his:తన ఒకే_ఒక్క=only-adj సూటును=suit+ACCUSATIVE | V శుభ్రం_చేయించాడు=clean-verb+CAUSATIVE+PAST .
    story.2:
      say: V2 బయలుదేరే=leave+ATTRIBUTIVE | L2 ముందు=before | S అతను=he | O కూతురిని=daughter+ACCUSATIVE | P తన=his:తన ఒడిలో=lap+in | Ob చెర్రీలు=cherry+PLURAL | V తిననిచ్చాడు=eat+let+PAST .
    story.3:
      say: P అతని=his కోటు=jacket మీద=on | S ఎర్రని=red మరక=stain | V పడింది=fall+PAST>appear , | S2 సారా=sara | O2 అతన్ని=he+ACCUSATIVE | M2 కదలకుండా=still-motionless | V2 నిలబెట్టింది=stand+CAUSATIVE+PAST .
      clauses: 2=main
    story.4:
      say: S ఆమె=she | M ప్రశాంతంగా=calmly | P మరక=stain పైన=over | O ఒక=INDEFINITE తులిప్_పువ్వు=tulip | V గుచ్చింది=pin-verb+PAST .
    story.5:
      say: S2 అతను=he | M2 ఇంత=so-degree:ఇంత హుందాగా=elegant | T2 ఎప్పుడూ=always>never | V2 కనిపించలేదని=look-seem+not+that-clause | P కచేరీలో=concert+in | S సహోద్యోగులు=colleague+PLURAL | V అన్నారు=say:అనడం+PAST .
      clauses: 2=O
  questions:
    - మరక దేనివల్ల పడింది? | చెర్రీల వల్ల. | టమాటా సూప్ వల్ల. | ఎర్ర రంగు వల్ల.
    - సారా సమస్యను ఎలా పరిష్కరించింది? | మరకను దాచేసింది. | కోటును ఉతికింది. | సూటు అరువు తెచ్చింది.

cause-and-effect:
  title: కారణం, ఫలితం
  patterns:
    degree-and-result:
      name: ప్రభావం ఎంత తీవ్రమో చెప్పడం
      shape:
        - S ఎంత C V+అంటే , S V
        - … V+అంత C V
      notes: degree-result-with(ఎంత_…_అంటే) fixed-pair(ఎంత,అంటే)
      forms:
        - ఉంది అంటే → ఉందంటే
        - కనిపించదు → కనిపించనంత
    growing-together:
      name: కలిసి మారే రెండు విషయాలు
      shape:
        - ఎంత M V+తే , అంత M V
        - S V+ఇన కొద్దీ S V
      notes: the-more-with(ఎంత,అంత) in-step-with(కొద్దీ)
  sentences:
    degree-and-result.1:
      say: S2 సూప్=soup | C2 ఎంత=how-much>so-degree@degree-result-with(ఎంత_…_అంటే) ఉప్పగా=salty | V2 ఉందంటే=be+say+if>be+that-clause , | O [ దాన్ని=it+ACCUSATIVE ] | S ఎవరూ=nobody | V తినలేకపోయారు=eat+can+not+PAST .
      also: S2 C2 V2 , S O V
      not: ఉందంటే > ఉందని / ఉండి / ఉన్న @fixed-pair(ఎంత,అంటే)
    degree-and-result.2:
      say: E2 [ మాకు=we+EXCLUSIVE+DATIVE ] | S2 వంతెన=bridge | V2 కనిపించనంత=appear+not+so-degree>see+not+so-degree@degree-result-with(-అంత) | C దట్టంగా=dense | S పొగమంచు=fog | V ఉంది=be .
      also: (S (E2 S2) V2 C V / (E2 S2) V2 C (S V))
      not: కనిపించనంత > కనిపించదు ఎంత / కనిపించని / ఎంత కనిపించని @degree-result-with(-అంత)
    degree-and-result.3:
      say: S2 ఆవిడ=she:ఆవిడ | M2 ఎంత=how-much>so-degree@degree-result-with(ఎంత_…_అంటే) ఆత్మవిశ్వాసంతో=confidently | V2 మాట్లాడారంటే=speak+say+if>speak+that-clause , | S పెట్టుబడిదారులు=investor+PLURAL | O ప్రతి=every మాటా=word | V నమ్మారు=believe+PAST .
      also: (S2 M2) V2 , (S O) V
      not: మాట్లాడారంటే > మాట్లాడారని / మాట్లాడి / మాట్లాడే @fixed-pair(ఎంత,అంటే)
    degree-and-result.4:
      say: T2 ఆ=that రోజు=day | S2 [ నేను=i ] | M2 ఎంతగా=how-much>such@degree-result-with(ఎంత_…_అంటే) | V2 అలసిపోయానంటే=tired+say+if>exhausting+that-clause , | T భోజనం=meal>dinner దగ్గరే=at+EMPHASIS | V నిద్రపోయాను=fall-asleep+PAST .
      also:
        - S2 T2 M2 V2 , T V
        - T2 M2 V2 , (S2 T) V
    degree-and-result.5:
      say: S2 అభ్యర్థులు=candidate+PLURAL | M2 ఎంతమంది=how-many:ఎంతమంది>so-degree+many@degree-result-with(ఎంత_…_అంటే) | V2 ఉన్నారంటే=exist+say+if>exist+that-clause , | S ఇంటర్వ్యూలు=job-interview+PLURAL | T వారమంతా=week+all | V కొనసాగాయి=last-verb+PAST .
      also: (S2 M2) V2 , (S T) V
    growing-together.1:
      say: S2 [ నేను=i ] | M2 ఎంత=how-much>more@the-more-with(ఎంత,అంత) [ ఎక్కువ=more ] | V2 సాధన_చేస్తే=practice-verb+if , | M అంత=so-degree>more ఆత్మవిశ్వాసంతో=confidently | V మాట్లాడతాను=speak+i .
      also:
        - M2 V2 , (S2 M) V
        - నేను ఎంత సాధన చేస్తే, అంత ఎక్కువ ఆత్మవిశ్వాసంతో మాట్లాడతాను.
      not: అంత > ఎంత / అన్ని / అది @the-more-with(ఎంత,అంత)
    growing-together.2:
      say: S2 రుణం=loan | C2 ఎంత=how-much@the-more-with(ఎంత,అంత) పెద్దది=big | V2 అయితే=be+if , | S నెలవారీ=monthly చెల్లింపులు=payment+PLURAL | C అంత=so-degree ఎక్కువగా=high | V ఉంటాయి=be .
      also: S2 C2 V2 , C S V
    growing-together.3:
      say: S2 [ మీరు=you:మీరు+POLITE ] | O2 కళ్ళు=eye+PLURAL | M2 ఎంత=how-much>more@the-more-with(ఎంత,అంత) | V2 రుద్దితే=rub+if , | S [ అవి=they:అవి ] | M అంత=so-degree>more [ ఎక్కువగా=more ] | V దురద_పెడతాయి=itch .
      also:
        - (S2 O2 M2) V2 , (S M) V
        - మీరు కళ్ళు ఎంత ఎక్కువగా రుద్దితే, అవి అంత దురద పెడతాయి.
        - S2 M2 V2 , (O2 M) V
      not: రుద్దితే > రుద్దడం / రుద్దే / రుద్ది @form-needed(CONDITIONAL)
    growing-together.4:
      say: S2 [ మనం=we:మనం+INCLUSIVE ] | O2 ప్లాస్టిక్=plastic | M2 ఎంత=how-much@the-more-with(ఎంత,అంత) తక్కువ=less | V2 వాడితే=use+if , | R పర్యావరణానికి=environment+DATIVE | M అంత=so-degree తక్కువ=less | V హాని_చేస్తాం=harm-verb+we .
      also: ((S2 O2 M2) V2 , (R M) V / (O2 M2) V2 , (S2 R) M V)
    growing-together.5:
      say: S2 కరువు=drought | V2 కొనసాగిన=last-verb+ATTRIBUTIVE | L2 కొద్దీ=as:కొద్దీ>long-time@in-step-with(కొద్దీ) | S గోధుమల=wheat ధర=price | V పెరుగుతూ_పోయింది=rise+PROGRESSIVE>become+expensive .
      also: S S2 V2 L2 V
      not: కొనసాగిన కొద్దీ > కొద్దీ కొనసాగిన @linker-last / కొనసాగింది కొద్దీ / కొనసాగితే కొద్దీ @verb-form-before(కొద్దీ,ATTRIBUTIVE)
    story.1:
      say: S సిల్వా_గారి=mr-silva+GENITIVE పిల్లి=cat | P పైన్_చెట్టు=pine-tree మీద=on | E2 ఎవరికీ=nobody+DATIVE | V2 అందనంత=reach:అందడం+not+so-degree | Pb ఎత్తుకు=high-adv | V ఎక్కింది=climb+PAST .
      clauses: 2=in-Pb
    story.2:
      say: S2 పొరుగువారు=neighbor | M2 ఎంత=how-much గట్టిగా=loudly | V2 అరిస్తే=shout+if , | S అది=it | P కొమ్మ=branch వెంట=along | M అంత=so-degree దూరం=far | V పాకింది=crawl+PAST .
    story.3:
      say: S లియో=leo | O చెట్టు=tree | V ఎక్కాడు=climb+PAST , | L2 కానీ=but | M2 కదలలేనంతగా=move+can+not+so-degree | V2 భయపడిపోయాడు=scared+become .
      clauses: 2=main
    story.4:
      say: S పిల్లి=cat | V2 ఆవలించి=yawn+CONVERB , | O3 అతన్ని=he+ACCUSATIVE | V3 దాటుకుని=cross+CONVERB>step-verb , | M భోజనం=meal>dinner కోసం=for | V దిగిపోయింది=descend+PAST .
    story.5:
      say: S సిల్వా_గారు=mr-silva | O2 నిచ్చెన=ladder | V2 తెచ్చి=bring+CONVERB , | R3 ఏ=any:ఏ విలేకరికీ=journalist+DATIVE | V3 చెప్పనని=tell+not+QUOTATIVE | V మాట_ఇచ్చారు=promise+PAST .
      clauses: 3=O
  questions:
    - లియో ఎందుకు కదలకుండా ఉండిపోయాడు? | భయపడ్డాడు. | గాయపడ్డాడు. | కోటు చిక్కుకుపోయింది.
    - చివరికి నిచ్చెన ఎవరికి అవసరమైంది? | లియోకు. | పిల్లికి. | పక్కింటి పిల్లవాడికి.

in-what-order:
  title: ఏది ముందు, ఏది తర్వాత
  patterns:
    earlier-past:
      name: అంతకు ముందే జరిగినది
      shape: … V+ఏసరికి S అప్పటికే V
      notes: earlier-past-with(అప్పటికే) when-with(-ఏసరికి)
      forms:
        - రావడం → వచ్చేసరికి
        - చేరుకోవడం → చేరుకునేసరికి
    time-limits:
      name: ఎప్పుడు మొదలవుతుందో, ముగుస్తుందో చెప్పడం
      shape:
        - S V+గానే … V
        - S V+ఏ వరకు … V
      notes: as-soon-as-with(-గానే) until-with(వరకు)
      forms:
        - ముగియడం → ముగియగానే
        - అందడం → అందే వరకు
  sentences:
    earlier-past.1:
      say: S2 నేను=i | V2 చేరుకునేసరికి=reach+when-link@when-with(-ఏసరికి) | O రాయబార_కార్యాలయం=embassy | T [ అప్పటికే=already:అప్పటికే@earlier-past-with(అప్పటికే) ] | V మూసేశారు=close+PAST .
      also: (S2 V2 T O V / S2 O V2 T V / O S2 V2 T V)
      not: అప్పటికే > ఇప్పటికే / ఎప్పటికీ / ఇంకా @earlier-past-with(అప్పటికే)
    earlier-past.2:
      say: O2 క్లయింట్=client ప్రశ్నను=question+ACCUSATIVE | S2 [ తాను=self>she ] | V2 తప్పుగా_అర్థం_చేసుకున్నానని=misunderstand+PAST+that-clause@reported-tense-stays | S మియా=mia | V గ్రహించింది=realize+PAST .
      clauses: 2=O
      also:
        - ((O2 S2)-V2 S) V
        - (S V , (O2 S2) V2 / (O2 S2) V2 V S)
    earlier-past.3:
      say: S2 ప్లంబర్=plumber | V2 వచ్చేసరికే=come+when-link+already>arrive+already@earlier-past-with(-ఏసరికే) | S [ మేము=we+EXCLUSIVE ] | O లీకేజీని=leak-noun+ACCUSATIVE | V సరిచేసేశాం=fix+PAST .
      also: (S2-V2 S O) V
      not: వచ్చేసరికే > వచ్చాడు సరికే / వచ్చి సరికే / సరికే వచ్చాడు @earlier-past-with(-ఏసరికే)
    earlier-past.4:
      say: O2 జీవశాస్త్రం=biology | V2 చదవడం=study+VERBAL_NOUN | V2b మొదలుపెట్టక=start+NEGATIVE@empty-negative(ముందు) | L2 ముందు=before | S [ నువ్వు=you ] | T ఎప్పుడైనా=ever | O సూక్ష్మదర్శిని=microscope | V వాడావా=use+PAST+QUESTION ?
      also: (O2-V2-V2b-L2 S T O) V
      not: మొదలుపెట్టక > మొదలుపెట్టావు / మొదలుపెట్టిన / మొదలుపెట్టలేదు @before-with(-క_ముందు)
    earlier-past.5:
      say: S2 [ తమ=their:తమ ] సామాను=belongings | V2 మాయమైపోవడంతో=vanish+because@reason-with(-డంతో) | S ప్రయాణికులు=passenger+PLURAL | V మండిపడ్డారు=furious+be+PAST .
      also: S S2 V2 V
    time-limits.1:
      say: S2 సెమినార్=seminar | V2 ముగియగానే=end-verb+as-soon-as@as-soon-as-with(-గానే) | S [ నేను=i ] | R [ నీకు=you+DATIVE ] | V ఫోన్_చేస్తాను=call+FUTURE .
      also: (S2-V2 S R) V
      not: ముగియగానే > ముగుస్తుందిగానే / ముగిసినగానే / ముగియడం @as-soon-as-with(ముగియగానే)
    time-limits.2:
      say: O మిశ్రమాన్ని=mixture+ACCUSATIVE | C2 మెత్తగా=smooth | V2 అయ్యే=become+ATTRIBUTIVE | L2 వరకు=until@until-with(వరకు) | M మెల్లగా=gently | V కలుపు=stir+IMPERATIVE .
      also: (O C2-V2-L2 M) V
      not: అయ్యే వరకు > వరకు అయ్యే @linker-last / అవుతుంది వరకు / అయితే వరకు @verb-form-before(వరకు,ATTRIBUTIVE)
    time-limits.3:
      say: S2 సంగీత_నిర్దేశకురాలు=conductor:సంగీత_నిర్దేశకురాలు | V2 కనిపించగానే=appear+as-soon-as@as-soon-as-with(-గానే) | S ప్రేక్షకులు=audience | V చప్పట్లు_కొట్టడం=clap+VERBAL_NOUN | Vb మొదలుపెట్టారు=begin+PAST .
      also: S S2 V2 V Vb
    time-limits.4:
      say: S2 చెల్లింపు=payment | V2 అందే=receive+ATTRIBUTIVE | L2 వరకు=until@until-with(వరకు) | S [ మేము=we+EXCLUSIVE ] | O ప్రాజెక్టు=project | V మొదలుపెట్టలేం=start+can+not .
      also: (S2-V2-L2 S O) V
      not: అందే వరకు > వరకు అందే @linker-last / అందుతుంది వరకు / అందితే వరకు @verb-form-before(వరకు,ATTRIBUTIVE)
    time-limits.5:
      say: S2 ట్రాఫిక్_లైటు=traffic-light | C2 ఆకుపచ్చగా=green | V2 మారే=become:మారడం+ATTRIBUTIVE | L2 వరకు=until@until-with(వరకు) | S పాదచారులు=pedestrian+PLURAL | M ఓపికగా=patiently | V ఎదురుచూశారు=wait+PAST .
      also: (S2-C2-V2-L2 S M) V
    story.1:
      say: T2 తెల్లవారుజామున=dawn+at | S2 ల్యాప్‌టాప్=laptop | M2 హఠాత్తుగా=suddenly | V2 పాడయ్యే=break-down+ATTRIBUTIVE | L2 వరకు=until | S నీనా=nina | O తన=her:తన థీసిస్=thesis మీద=on | V పనిచేసింది=work+PAST .
    story.2:
      say: S ఆమె=she | T ఎప్పుడూ=always>never | O బ్యాకప్=backup | V తీసుకోలేదు=take+not>make , | L2 అందుకే=so | M2 ఏడుస్తూ=cry>tear | R2 టామ్‌కు=tom+DATIVE | V2 ఫోన్_చేసింది=call+PAST .
      clauses: 2=main
    story.3:
      say: O2 ఆ=that వార్త=news | V2 వినగానే=hear:వినడం+as-soon-as | S అతను=he | R ఆమెకు=she+DATIVE | O ప్రింట్_చేసిన=print:ప్రింట్_చేయడం కాపీ=copy | V తెచ్చిచ్చాడు=bring+give+PAST .
    story.4:
      say: T2 ఆదివారం=sunday | R2 అతనికి=he+DATIVE | O2 చిత్తుప్రతి=draft | V2 పంపిన=send+ATTRIBUTIVE | O విషయం=matter>that-clause | S ఆమె=she | V మర్చిపోయింది=forget+PAST .
      clauses: 2=in-O
    story.5:
      say: E నాకు=i+DATIVE | S ఏమీ=nothing | V అర్థం_కాలేదు=understand+not , | L2 కానీ=but | O2 దీన్ని=this:ఇది+ACCUSATIVE>it | R2 ప్రతి=every కస్టమర్‌కూ=customer+DATIVE | M2 గర్వంగా=proudly | V2 చూపిస్తున్నాను=show+PROGRESSIVE !
      clauses: 2=main
  questions:
    - నీనా ఏ విషయం మర్చిపోయింది? | టామ్ దగ్గర చిత్తుప్రతి ఉందని. | తన పాస్‌వర్డ్. | తన పరీక్ష తేదీ.
    - టామ్ ఆ థీసిస్‌ను ఏం చేస్తున్నాడు? | కస్టమర్లకు చూపిస్తున్నాడు. | తప్పులు దిద్దుతున్నాడు. | దాని మీద రెసిపీలు రాస్తున్నాడు.

making-a-case:
  title: వాదన వినిపించడం
  patterns:
    adding-a-point:
      name: మరింత బలమైన అంశాన్ని చేర్చడం
      shape:
        - S C మాత్రమే కాదు , C కూడా
        - S V+డమే కాక , O కూడా V
      notes: not-only-with(మాత్రమే_కాదు,కూడా) word-after-noun(కూడా)
    one-or-none:
      name: రెండింటిలో ఒకటి, లేదా ఏదీ కాదు
      shape:
        - S V లేదా V
        - S గానీ S గానీ V+లేదు
      notes: either-or-with(లేదా) either-or-with(గానీ_…_గానీ) negative-concord(గానీ_…_గానీ)
  sentences:
    adding-a-point.1:
      say: S ఈ=this ఫ్లాట్=apartment | C హాయైనది=cozy మాత్రమే=only | X కాదు=not , | Cb చౌకైనది=affordable కూడా=also@not-only-with(మాత్రమే_కాదు,కూడా) .
      also: ఈ ఫ్లాట్ చౌకైనది మాత్రమే కాదు, హాయైనది కూడా.
      not: మాత్రమే కాదు > కాదు మాత్రమే @word-before-word(మాత్రమే,కాదు) / మాత్రమే లేదు / మాత్రమే వద్దు @not-only-with(మాత్రమే_కాదు,కూడా)
    adding-a-point.2:
      say: S సౌరశక్తి=solar+energy | M బొగ్గు=coal కంటే=than | C శుభ్రమైనది=clean మాత్రమే=only | X కాదు=not , | Cb చౌకైనది=cheap కూడా=also@not-only-with(మాత్రమే_కాదు,కూడా) .
      also:
        - (M S C X , Cb / S C X , M Cb)
        - సౌరశక్తి బొగ్గు కంటే చౌకైనది మాత్రమే కాదు, శుభ్రమైనది కూడా.
    adding-a-point.3:
      say: S [ మీరు=you:మీరు+POLITE ] | O2 సమస్యను=problem+ACCUSATIVE | V2 గుర్తించడమే=identify+only | L2 కాక=not@not-only-with(-డమే_కాక,కూడా) , | O పరిష్కారం=solution [ కూడా=also ] | V కనుక్కున్నారు=find+PAST .
      also: O2 V2 L2 , (S O) V
      not: గుర్తించడమే కాక > కాక గుర్తించడమే @linker-last / గుర్తించారు కాక @verb-form-before(కాక,VERBAL_NOUN) / గుర్తించడమే లేక @word-for-this-sense(కాక,లేక)
    adding-a-point.4:
      say: S టీకాలు=vaccine+PLURAL | O మన=our:మన పిల్లలనే=child+PLURAL+ACCUSATIVE+only కాకుండా=not@not-only-with(-ఏ_కాకుండా,కూడా) , | Ob మొత్తం=whole సమాజాన్ని=community+ACCUSATIVE [ కూడా=also ] | V కాపాడతాయి=protect .
      also:
        - (O , Ob S V / O , S Ob V)
        - టీకాలు మన పిల్లలనే కాకుండా, సమాజాన్ని మొత్తం కూడా కాపాడతాయి.
    adding-a-point.5:
      say: S ఆమె=she | C నా=my సహోద్యోగి=colleague మాత్రమే=only | X కాదు=not , | Cb [ నా=my ] ప్రాణ=close-adj:ప్రాణ స్నేహితురాలు=friend:స్నేహితురాలు కూడా=also@not-only-with(మాత్రమే_కాదు,కూడా) .
      not: మాత్రమే కాదు > కాదు మాత్రమే @word-before-word(మాత్రమే,కాదు) / మాత్రమే లేదు / మాత్రమే వద్దు @not-only-with(మాత్రమే_కాదు,కూడా)
    one-or-none.1:
      say: S [ మనం=we:మనం+INCLUSIVE ] | O సదస్సును=conference+ACCUSATIVE | V వాయిదా_వేయవచ్చు=postpone+can | L2 లేదా=or@either-or-with(లేదా) | M2 ఆన్‌లైన్‌లో=online | V2 నిర్వహించవచ్చు=hold-event+can .
      clauses: 2=main
      also: (S O) (V L2 M2 V2 / M2 V2 L2 V)
    one-or-none.2:
      say: M గొడవకు=argument-quarrel+for | E నాకు=i+DATIVE | S సమయం=time గానీ=neither@negative-concord(గానీ) | Sb శక్తి=energy గానీ=nor | V లేవు=exist+not>have+not .
      also:
        - (M E) (S Sb) V
        - M (S Sb) E V
      not: శక్తి గానీ లేవు > శక్తి గానీ ఉన్నాయి @negative-concord(గానీ) / శక్తి గానీ కావు @word-for-this-sense(లేవు,కావు) / గానీ శక్తి లేవు @word-after-noun(గానీ)
    one-or-none.3:
      say: S [ మీరు=you:మీరు+POLITE ] | O [ మీ=your:మీ ] దరఖాస్తును=application+ACCUSATIVE | M ఆన్‌లైన్‌లో=online గానీ=either@either-or-with(గానీ_…_గానీ) | Mb స్వయంగా=in-person గానీ=or:గానీ | V సమర్పించవచ్చు=submit+can .
      also: (S O (M Mb)) V
      not: ఆన్‌లైన్‌లో గానీ > గానీ ఆన్‌లైన్‌లో @word-after-noun(గానీ) / ఆన్‌లైన్‌లో కంటే / ఆన్‌లైన్‌లో కాబట్టి @either-or-with(గానీ_…_గానీ)
    one-or-none.4:
      say: R నా=my ఫిర్యాదుకు=complaint+DATIVE | S విక్రేత=seller గానీ=neither@negative-concord(గానీ) | Sb తయారీదారు=manufacturer గానీ=nor | V జవాబివ్వలేదు=answer+not+PAST .
      also: (R (S Sb)) V
      not: తయారీదారు గానీ జవాబివ్వలేదు > తయారీదారు గానీ జవాబిచ్చారు @negative-concord(గానీ) / గానీ తయారీదారు జవాబివ్వలేదు @word-after-noun(గానీ) / తయారీదారు గానీ కాదు జవాబిచ్చారు @negative-in-verb
    one-or-none.5:
      say: S ఈ=this థర్మామీటర్=thermometer | V పాడై=break-down>faulty ఉండాలి=must-deduction , | L2 లేదా=or@either-or-with(లేదా) | E2 నీకు=you+DATIVE | S2 తీవ్రమైన=serious>high జ్వరం=fever | V2 [ ఉండి=exist>have ] ఉండాలి=must-deduction .
      clauses: 2=main
      also: E2 S2 V2 , L2 S V
    story.1:
      say: P టామ్=tom కొత్త=new స్వీటులో=dessert+in | S పీచ్_పండ్లే=peach+PLURAL+only కాకుండా=not | Sb ఆలివ్‌లు=olive+PLURAL కూడా=also | V ఉన్నాయి=exist>contain .
    story.2:
      say: S మియా=mia గానీ=neither | Sb లియో=leo గానీ=nor | O ఒక్క=one చెంచా=spoonful కంటే=than ఎక్కువ=more | V తినలేకపోయారు=eat+can+not+PAST .
    story.3:
      say: X నిజం_చెప్పాలంటే=frankly , | S నువ్వు=you | O రెసిపీ=recipe | V మార్చాలి=change+must , | L2 లేదా=or | O2 ఇంకాస్త=a-little+more ధైర్యమున్న=brave స్నేహితులను=friend+PLURAL+ACCUSATIVE | V2 వెతుక్కోవాలి=look-for+must>find .
      clauses: 2=main
    story.4:
      say: S కాస్త=slightly నొచ్చుకున్న=offended టామ్=tom | O2 కొంచెం=a-little>some వెనిగర్=vinegar | V2 కలిపి=add+CONVERB , | O ఆ=that స్వీటును=dessert+ACCUSATIVE | C సలాడ్‌గా=salad+as | V వడ్డించాడు=serve+PAST .
    story.5:
      say: S స్నేహితులు=friend+PLURAL | O2 అంతా=everything | V2 తినేసి=eat+CONVERB , | O అతన్ని=he+ACCUSATIVE | C మేధావి=genius | V అన్నారు=call-name+PAST .
  questions:
    - టామ్ ఆ వంటకంలో ఏం కలిపాడు? | వెనిగర్. | తేనె. | మీగడ.
    - మియాకు, లియోకు సలాడ్ ఎలా అనిపించింది? | చాలా నచ్చింది. | మరీ పుల్లగా ఉంది. | మరీ తియ్యగా ఉంది.

adding-detail:
  title: వివరాలు చేర్చడం
  patterns:
    owner-or-place:
      name: యజమానిని లేదా చోటును బట్టి వర్ణించడం
      shape:
        - S V , ఆమె S O V
        - S O V+ఇన చోటు
        - ఎవరి S V+ఓ వారికి … V
      notes: no-linker-needed where-clause-with(-ఇన) relative-correlative(ఎవరి,వారు)
      forms:
        - గడిపాం → గడిపిన కుటీరం
        - దొరుకుతుంది → దొరికే చోటు
    extra-information:
      name: మాటల మధ్యలో అదనపు సమాచారం
      shape:
        - C అయిన S V
        - … V+ఇన S V
      notes: extra-information relative-before-noun relative-by-verb-form(అయిన)
  sentences:
    owner-or-place.1:
      say: E నాకు=i+DATIVE | S [ ఒక=INDEFINITE ] సహోద్యోగి=colleague | V ఉంది=exist>have , | S2 ఆమె=her>whose-link@owner-before-thing కూతురు=daughter | O2 చెల్లో=cello | V2 వాయిస్తుంది=play-music .
      clauses: 2=main
      notes: no-linker-needed
      also: E S V , O2 S2 V2
    owner-or-place.2:
      say: S2 మేము=we+EXCLUSIVE | O2 [ మా=our ] మొదటి=first వేసవిని=summer+ACCUSATIVE | M2 కలిసి=together | V2 గడిపిన=spend-time+where-link@where-clause-with(గడిపిన) | S కుటీరం=cottage | C ఇదే=this:ఇది+EMPHASIS .
      clauses: 2=in-S
      also: ((S2 O2 M2)-V2-S C)
      not: గడిపిన > ఎక్కడ గడిపాం / గడిపి / గడిపాం @where-clause-with(గడిపిన)
    owner-or-place.3:
      say: S2 ఎవరి=whose>whose-link@relative-correlative(ఎవరి,ఆ) విమానాలు=flight+PLURAL | V2 రద్దయ్యాయో=cancel:రద్దవడం+PAST+RELATIVE | E ఆ=that ప్రయాణికులకు=passenger+PLURAL+DATIVE | S నష్టపరిహారం=compensation | V అందుతుంది=receive+FUTURE .
      clauses: 2=in-E
      also: S S2 V2 E V
      not: రద్దయ్యాయో > రద్దయ్యాయి / రద్దయ్యాయా / రద్దవడం @fixed-pair(ఎవరి,-ఓ)
    owner-or-place.4:
      say: S2 స్కూటర్=scooter | V2 అద్దెకు_దొరికే=rent-verb:అద్దెకు_దొరకడం+where-link@where-clause-with(దొరికే) | S చోటు=place [ ఏదైనా=any ] | E [ మీకు=you:మీరు+DATIVE ] | V తెలుసా=know+QUESTION ?
      clauses: 2=in-S
      also:
        - E S2 V2 S V
        - స్కూటర్ అద్దెకు దొరికే చోటు మీకు ఏదైనా తెలుసా?
        - స్కూటర్ అద్దెకు దొరికే ఏదైనా చోటు మీకు తెలుసా?
        - మీకు స్కూటర్ అద్దెకు దొరికే ఏదైనా చోటు తెలుసా?
      not: అద్దెకు_దొరికే > అద్దెకు_దొరుకుతుంది / అద్దెకు_దొరికి / అద్దెకు_దొరకడం @where-clause-with(దొరికే)
    owner-or-place.5:
      say: S2 మొదటి=first నవలే=novel+EMPHASIS | C2 బెస్ట్_సెల్లర్=bestseller | V2 అయిన=become+whose-link@whose-with(అయిన) | O [ ఒక=INDEFINITE ] రచయితను=author+ACCUSATIVE | S లియో=leo | V ఇంటర్వ్యూ_చేశాడు=interview-verb+PAST .
      clauses: 2=in-O
      also: S S2 C2 V2 O V
    extra-information.1:
      say: C2 విశ్రాంత=retired ఇంజనీర్=engineer | V2 అయిన=be+ATTRIBUTIVE@extra-information | S మా=our>my పక్కింటాయన=neighbor:పక్కింటాయన | O నా=my టెలిస్కోప్=telescope | V బాగు_చేశారు=repair+PAST .
      clauses: 2=in-S
      also: O C2 V2 S V
      not: అయిన > ఎవరు / అయితే / అవడం @relative-by-verb-form(అయిన)
    extra-information.2:
      say: T2 దశాబ్దాల=decade+PLURAL పాటు=for-duration | C2 ఖాళీగా=empty | V2 ఉన్న=be+ATTRIBUTIVE@extra-information | S పాత=old మిల్లు=mill | T ఇప్పుడు=now | C [ ఒక=INDEFINITE ] మ్యూజియం=museum .
      clauses: 2=in-S
      also: T T2 C2 V2 S C
      not: ఉన్న > ఉండటం / ఉంటే / ఉన్నాయి @relative-by-verb-form(ఉన్న)
    extra-information.3:
      say: O2 [ ఎవరినైనా=anyone+ACCUSATIVE ] | T2 అరుదుగా=seldom [ మాత్రమే=only ] | V2 మెచ్చుకునే=praise+ATTRIBUTIVE@extra-information | S నోవాక్_గారు=ms-novak | O నా=my స్కెచ్‌ను=sketch+ACCUSATIVE | C కళాఖండం=masterpiece | V అన్నారు=call-name+PAST .
      clauses: 2=in-S
      also: ((O2 T2)-V2-S O) C V
    extra-information.4:
      say: S2 నేను=i | P2 భారతదేశంలో=india+in | V2 కొన్న=buy+ATTRIBUTIVE@extra-information | O ఈ=this వస్త్రానికి=fabric+DATIVE | M చేతితో=hand+with | V రంగు_అద్దారు=dye+PAST .
      clauses: 2=in-O
      also: P2 S2 V2 O M V
      not: కొన్న > కొని / కొనడం / కొంటూ @relative-by-verb-form(కొన్న)
    extra-information.5:
      say: S2 [ తాను=self>he ] | T2 ఒకప్పుడు=once-formerly | O2 జర్నలిజం=journalism | V2 చదివిన=study+where-link@extra-information | P కైరోకు=cairo+to | S లియో=leo | T తరచుగా=often | V తిరిగి_వెళ్తుంటాడు=return:తిరిగి_వెళ్ళడం+HABITUAL .
      clauses: 2=in-P
      also: ((S2 T2)-O2-V2-P S T) V
    story.1:
      say: O2 పాత=old పుస్తకాలను=book+PLURAL+ACCUSATIVE | V2 ఎంతో_ఇష్టపడే=adore+ATTRIBUTIVE | E మియాకు=mia+DATIVE | P మార్కెట్లో=market+in | Pb అలాంటి=such ఒక=one పుస్తకంలో=book+in | S ఫోటో=photo | V దొరికింది=find:దొరకడం+PAST .
      clauses: 2=in-E
    story.2:
      say: P అందులో=it+in | S ఒక=INDEFINITE యువతి=young+woman | S2 సిల్వా_గారు=mr-silva | V2 ఉండే=live:ఉండటం+where-link | Pb ఇంటి=house వరండాలో=porch+in | V ఉంది=be>show .
      clauses: 2=in-Pb
    story.3:
      say: S మియా=mia | O ఆ=that ఫోటోను=photo+ACCUSATIVE | R సిల్వా_గారికి=mr-silva+DATIVE | V తెచ్చిచ్చింది=bring+give+PAST , | S2 ఆయన=he:ఆయన | O2 దాన్ని=it+ACCUSATIVE | M2 మౌనంగా=silently>silence | V2 చూస్తూ_ఉండిపోయారు=gaze+PAST .
      clauses: 2=main
    story.4:
      say: S ఈమె=this:ఈమె | C నా=my భార్య=wife , | O2 ఈమెకు=she:ఈమె+DATIVE ఇష్టమైన=favorite పుస్తకాన్ని=book+ACCUSATIVE | T2 నలభై=forty ఏళ్ళ=year:ఏడు+PLURAL క్రితం=ago | R2 ఎవరికో=someone+DATIVE | V2 అరువిచ్చాను=lend+i+PAST .
      clauses: 2=main
    story.5:
      say: T మర్నాడు=next:మర్నాడు ఉదయం=morning | E ఆయనకు=he:ఆయన+DATIVE | P వరండాలో=porch+in | M మియా=mia రాసిన=write+ATTRIBUTIVE చీటీతో=note+with పాటు=together:పాటు | S ఆ=that పుస్తకం=book | V కనిపించింది=appear+PAST>find .
  questions:
    - ఆ పుస్తకం ఏమైంది? | సిల్వా గారు అరువిచ్చారు. | ఆయన భార్య అమ్మేశారు. | దొంగ ఎత్తుకుపోయాడు.
    - మర్నాడు ఉదయం సిల్వా గారికి ఏం కనిపించింది? | భార్యకు ఇష్టమైన పుస్తకం. | మరో ఫోటో. | పాత ఉత్తరం.

decisions:
  title: నిర్ణయాలు
  patterns:
    action-left-out:
      name: ఒక పనికి బదులు, లేదా అది చేయకుండా
      shape:
        - O V+ఏ బదులు S V
        - O V+కుండా S V
      notes: instead-with(బదులు) without-doing-with(-కుండా)
      forms:
        - కొనడం → కొనే బదులు
        - చదవడం → చదవకుండా
    preferring-an-action:
      name: ఒక పని కంటే మరోదాన్ని ఇష్టపడటం
      shape:
        - V+డం కంటే V+డమే E+కు ఇష్టం
        - V+డం కంటే V+డానికే S ఇష్టపడతారు
      notes: preference-with(కంటే) action-as-noun-with(-డం)
  sentences:
    action-left-out.1:
      say: O2 కొత్త=new ల్యాప్‌టాప్=laptop | V2 కొనే=buy+ATTRIBUTIVE | L2 బదులు=instead-of@instead-with(బదులు) | S [ నేను=i ] | O పాతదాన్ని=old+ACCUSATIVE | V బాగు_చేశాను=repair+PAST .
      also: (O2-V2-L2 S O) V
      not: కొనే బదులు > బదులు కొనే @linker-last / కొని బదులు / కొంటాను బదులు @verb-form-before(బదులు,ATTRIBUTIVE)
    action-left-out.2:
      say: S [ అతను=he ] | O2 లాయర్‌ను=lawyer+ACCUSATIVE | V2 సంప్రదించకుండా=consult+without@without-doing-with(-కుండా) | O అద్దె_ఒప్పందం=lease మీద=on | V సంతకం_చేశాడు=sign+PAST .
      also: (S O2-V2 O) V
      not: సంప్రదించకుండా > సంప్రదించి లేకుండా / లేకుండా సంప్రదించడం / సంప్రదించడు @without-doing-with(-కుండా)
    action-left-out.3:
      say: O2 ఒకరినొకరు=each-other | V2 నిందించుకునే=blame+ATTRIBUTIVE | L2 బదులు=instead-of@instead-with(బదులు) | S [ మనం=we:మనం+INCLUSIVE ] | V సహకరించుకోవాలి=cooperate+should .
      also: S O2 V2 L2 V
    action-left-out.4:
      say: O2 సబ్‌టైటిళ్ళు=subtitle+PLURAL | V2 చదవకుండా=read+without@without-doing-with(-కుండా) | S [ నువ్వు=you ] | O ఈ=this సినిమాను=movie+ACCUSATIVE | V అర్థం_చేసుకోగలవా=understand:అర్థం_చేసుకోవడం+can+QUESTION ?
      also: (O2-V2 S O) V
      not: చదవకుండా > చదివి లేకుండా / లేకుండా చదవడం / చదవలేదు @without-doing-with(-కుండా)
    action-left-out.5:
      say: S [ వాళ్ళు=they ] | O2 [ తమ=their:తమ ] పియానోను=piano+ACCUSATIVE | V2 అమ్మే=sell+ATTRIBUTIVE | L2 బదులు=instead-of@instead-with(బదులు) | R [ ఒక=INDEFINITE ] బడికి=school+DATIVE | V విరాళంగా_ఇచ్చారు=donate+PAST .
      also:
        - (O2 V2 L2 (S R) V / O2 S V2 L2 R V)
        - (V2 L2 (S O2 R) V / S V2 L2 (O2 R) V)
    preferring-an-action.1:
      say: O2 రద్దీ=crowded బస్సు=bus | V2 ఎక్కడం=take-transport+VERBAL_NOUN | L2 కంటే=than@preference-with(కంటే) | S నడవడమే=walk+VERBAL_NOUN+EMPHASIS | E నాకు=i+DATIVE | C ఇష్టం=like>prefer .
      also: (E O2-V2-L2) S C
      not: ఎక్కడం కంటే > కంటే ఎక్కడం @linker-last / ఎక్కుతాను కంటే / ఎక్కి కంటే @action-as-noun-with(-డం)
    preferring-an-action.2:
      say: E [ నీకు=you+DATIVE ] | S ఉల్లిపాయలు=onion+PLURAL తరగడం=chop+VERBAL_NOUN | C ఇష్టమా=like+QUESTION>prefer , | L2 [ లేక=or:లేక@either-or-with(లేక) ] | S2 బంగాళాదుంపల=potato+PLURAL తొక్క_తీయడం=peel+VERBAL_NOUN | C2 ఇష్టమా=like+QUESTION>prefer ?
      clauses: 2=main
      also: (S E C , L2 S2 C2 / (E S2) C2 , L2 S C)
    preferring-an-action.3:
      say: S చాలామంది=many:చాలామంది ఉద్యోగులు=employee+PLURAL | T2 రోజూ=day+every | V2 ఆఫీసుకు_వెళ్ళిరావడం=commute+VERBAL_NOUN | L2 కంటే=than@preference-with(కంటే) | P3 ఇంట్లో=home+in | V3 పనిచేయడానికే=work+DATIVE+EMPHASIS | V ఇష్టపడతారు=prefer .
      clauses: 3=O
      also: T2 V2 L2 (S P3-V3) V
    preferring-an-action.4:
      say: O2 [ మా=our ] క్లయింట్లను=client+PLURAL+ACCUSATIVE | V2 మోసం_చేయడం=deceive+VERBAL_NOUN | L2 కంటే=than@preference-with(కంటే) | O3 డబ్బు=money | V3 పోగొట్టుకోవడానికే=lose+DATIVE+EMPHASIS | S [ మేము=we+EXCLUSIVE ] | V ఇష్టపడతాం=prefer .
      clauses: 3=O
      also: (S O2-V2-L2) O3 V3 V
      not: కంటే > నుంచి / వరకు / అంత @preference-with(కంటే)
    preferring-an-action.5:
      say: M2 సమస్యల=problem+PLURAL గురించి=about | V2 ఫిర్యాదు_చేయడం=complain+VERBAL_NOUN | L2 కంటే=than@preference-with(కంటే) | O3 [ వాటిని=they:అవి+ACCUSATIVE ] | V3 పరిష్కరించడానికే=solve+DATIVE+EMPHASIS | S సారా=sara | V ఇష్టపడుతుంది=prefer .
      clauses: 3=O
      also: (S M2-V2-L2) O3 V3 V
      not: పరిష్కరించడానికే > పరిష్కరించిన / పరిష్కరించు / పరిష్కరించాలి @action-as-noun-with(-డం)
    story.1:
      say: S కెనడాలోని=canada+in ఒక=INDEFINITE ప్రతిష్ఠాత్మక=prestigious ఆసుపత్రి=hospital | R సారాకు=sara+DATIVE | O మంచి_జీతమున్న=well-paid డైరెక్టర్=director ఉద్యోగం=job | V ఇస్తామంది=give+say>offer .
    story.2:
      say: V2 సంబరపడే=celebrate:సంబరపడటం+ATTRIBUTIVE | L2 బదులు=instead-of | S ఆమె=she | O3 ఒక్క=one మాటా=word+even | V3 మాట్లాడకుండా=speak+without>say+without | O డాబా=terrace | V ఊడ్చింది=sweep+PAST .
    story.3:
      say: X నిజం_చెప్పాలంటే=frankly , | T2 రోజంతా=day+all | P2 సమావేశాల్లో=meeting+PLURAL+in | V2 కూర్చోవడం=sit+VERBAL_NOUN | L2 కంటే=than | S రోగులకు=patient+PLURAL+DATIVE వైద్యం_చేయడమే=treat-medically+EMPHASIS | E నాకు=i+DATIVE | C ఇష్టం=like>prefer .
    story.4:
      say: L అయితే=then:అయితే | S2 నువ్వు=you | C2 సంతోషంగా=happy | V2 ఉన్న=be+where-link | P ఊళ్ళోనే=town+in+EMPHASIS | V ఉందాం=stay+we+VOLITIONAL .
      clauses: 2=in-P
    story.5:
      say: S సారా=sara | V ఊరట_చెందింది=relieved+be , | O3 పాస్‌పోర్టులు=passport+PLURAL | X3 ఎలాగూ=anyway | V3 పోగొట్టానని=lose+PAST+that-clause | S2 ఒమర్=omar | V2 ఒప్పుకున్నాడు=confess+PAST .
      clauses: 2=main 3=O2
  questions:
    - సారా ఆ ఉద్యోగం ఎందుకు వద్దనుకుంది? | ఆమెకు వైద్యం చేయడమే ఇష్టం. | జీతం తక్కువ. | కెనడాలో చలి మరీ ఎక్కువ.
    - ఒమర్ ఏమని ఒప్పుకున్నాడు? | పాస్‌పోర్టులు పోగొట్టానని. | టికెట్లు కొనేశానని. | విమానం ఎక్కాలంటే భయమని.

in-a-meeting:
  title: సమావేశంలో
  patterns:
    said-or-believed:
      name: జనం అనేది, నమ్మేది
      shape:
        - … V+అని అంటారు
        - … V+అని భావిస్తున్నారు
        - … V+అని అంచనా
      notes: hearsay-with(అని_అంటారు) that-clause-with(అని) content-before-verb
    recommending-and-insisting:
      name: సూచించడం, పట్టుబట్టడం
      shape: S O V+ఆలని S V
      notes: demand-takes-form(NECESSITATIVE) that-clause-with(అని)
      forms:
        - పెంచాలి అని → పెంచాలని
        - పాటించాలి అని → పాటించాలని
  sentences:
    said-or-believed.1:
      say: S2 కొత్త=new డైరెక్టర్=director | C2 చాలా=very కఠినంగా=demanding | V2 ఉంటారని=be+that-clause | V అంటారు=say:అనడం@hearsay-with(అని_అంటారు) .
      clauses: 2=O
      not: ఉంటారని > ఉండటానికి / ఉండే / ఉండటం @that-clause-with(అని)
    said-or-believed.2:
      say: T2 వచ్చే=next సంవత్సరం=year | S2 మన=our:మన లాభాలు=profit+PLURAL | M2 గణనీయంగా=significantly | V2 పెరుగుతాయని=rise+FUTURE+that-clause | V భావిస్తున్నారు=expect:భావించడం@hearsay-with(భావిస్తున్నారు) .
      clauses: 2=O
      also: (T2 S2 M2) V2 V
      not: పెరుగుతాయని > పెరగడానికి / పెరిగే @that-clause-with(అని) / పెరిగాయని @tense-matches-time
    said-or-believed.3:
      say: M2 లోపమున్న=faulty కేబుల్=cable వల్లే=because-of+EMPHASIS | S2 అగ్నిప్రమాదం=fire-blaze | V2 జరిగిందని=happen+PAST+that-clause>cause | V భావిస్తున్నారు=believe:భావించడం@hearsay-with(భావిస్తున్నారు) .
      clauses: 2=O
      also: S2 M2 V2 V
    said-or-believed.4:
      say: S2 [ ఆ=that ] రెండు=two సంస్థలు=corporation+PLURAL | O2 విలీనానికి=merger+DATIVE | V2 సన్నాహాలు_చేస్తున్నాయని=plan-verb:సన్నాహాలు_చేయడం+that-clause | C సమాచారం=report-verb:సమాచారం@hearsay-with(అని_సమాచారం) .
      clauses: 2=S
      also: O2 S2 V2 C
    said-or-believed.5:
      say: E2 [ ఈ=this ] ప్రాజెక్టుకు=project+DATIVE | S2 [ ఒక=one ] దశాబ్దం=decade | V2 పడుతుందని=take-time+FUTURE+that-clause | C అంచనా=estimate:అంచనా@hearsay-with(అని_అంచనా) .
      clauses: 2=S
      not: పడుతుందని > పట్టడానికి / పట్టి @that-clause-with(అని) / పడతారని @verb-agrees
    recommending-and-insisting.1:
      say: S2 [ మీరు=you:మీరు+POLITE ] | O2 [ మీ=your:మీ ] డేటా=data బ్యాకప్=backup | V2 తీసుకోవాలని=take+NECESSITATIVE+that-clause>make@demand-takes-form(NECESSITATIVE) | S [ నేను=i ] | V సలహా_ఇస్తున్నాను=recommend .
      clauses: 2=O
      also:
        - ((S2 O2)-V2 S) V
        - S V , (S2 O2) V2
    recommending-and-insisting.2:
      say: S2 ప్రతి=every ఉద్యోగీ=employee | O2 సమయపాలన=punctual:సమయపాలన | V2 పాటించాలని=follow-advice+NECESSITATIVE+that-clause@demand-takes-form(NECESSITATIVE) | S నోవాక్_గారు=ms-novak | V పట్టుబడతారు=insist .
      clauses: 2=O
      also:
        - ((S2 O2)-V2 S) V
        - (S V , S2 O2 V2 / S2 O2 V2 V S)
      not: పాటించాలని > పాటించే / పాటించడం / పాటించి @demand-takes-form(NECESSITATIVE)
    recommending-and-insisting.3:
      say: S2 [ మనం=we:మనం+INCLUSIVE ] | O2 ప్రకటనల=advertising ప్రచారాన్ని=campaign+ACCUSATIVE | T2 వసంతకాలం=spring వరకు=until | V2 వాయిదా_వేయాలని=postpone+NECESSITATIVE+that-clause@demand-takes-form(NECESSITATIVE) | V సూచిస్తున్నాను=suggest+i .
      clauses: 2=O
      also: (S2 O2 T2) V2 V
    recommending-and-insisting.4:
      say: S2 కంపెనీ=company | O2 [ తమ=their:తమ ] వేతనాలు=wage+PLURAL | V2 పెంచాలని=raise+NECESSITATIVE+that-clause@demand-takes-form(NECESSITATIVE) | S కార్మికులు=worker+PLURAL | V డిమాండ్_చేశారు=demand+PAST .
      clauses: 2=O
      also:
        - ((S2 O2)-V2 S) V
        - (S V , S2 O2 V2 / S2 O2 V2 V S)
      not: పెంచాలని > పెంచిందని / పెంచుతుందని / పెంచడం @demand-takes-form(NECESSITATIVE)
    recommending-and-insisting.5:
      say: S2 [ నేను=i ] | O2 వేరే=other సరఫరాదారును=supplier+ACCUSATIVE | V2 వెతకాలని=look-for+NECESSITATIVE+that-clause@demand-takes-form(NECESSITATIVE) | S [ మీరు=you:మీరు+POLITE ] | V సలహా_ఇస్తారా=recommend+QUESTION ?
      clauses: 2=O
      also:
        - ((S2 O2)-V2 S) V
        - S V , S2 O2 V2
      not: వెతకాలని > వెతికానని / వెతికే / వెతుకుతూ @demand-takes-form(NECESSITATIVE)
    story.1:
      say: E2 ధనిక=wealthy బ్యాంకర్=banker అయిన=be+ATTRIBUTIVE కొత్త=new క్లయింట్‌కు=client+DATIVE | S2 ఎదురుచూడటం=wait | V2 అస్సలు_నచ్చదని=like:నచ్చడం+not+that-clause>hate | V అంటారు=say:అనడం .
      clauses: 2=O
    story.2:
      say: S2 మీరు=you:మీరు | T2 రేపు=tomorrow | T2b సరిగ్గా=precisely తొమ్మిది=nine గంటలకు=oclock+at | P2 ఇక్కడ=here | V2 ఉండాలని=be+NECESSITATIVE+that-clause | V గట్టిగా_చెబుతున్నాను=insist:గట్టిగా_చెప్పడం+i .
      clauses: 2=O
    story.3:
      say: S మియా=mia | T2 ఇరవై=twenty నిమిషాలు=minute+PLURAL ఆలస్యంగా=late-adv | V2 వచ్చి=come+CONVERB>arrive , | P ఖాళీ=empty సమావేశ_గదిలోకి=conference-room+into | M కంగారుగా=nervously | V ప్రవేశించింది=enter+PAST .
    story.4:
      say: M నా=i వల్ల=because-of | S మనం=we:మనం | O క్లయింట్‌ను=client+ACCUSATIVE | V పోగొట్టుకున్నామా=lose+PAST+QUESTION ?
    story.5:
      say: S ఆయన=he:ఆయన | T పదింటికి=ten+at | V వస్తారు=come+FUTURE>expect , | L2 కానీ=but | S3 మీ=your:మీ>you సంగతి=matter:సంగతి | M3 బాగా=well | V3 తెలుసు=know | L3 కాబట్టి=because:కాబట్టి | O2 తొమ్మిది=nine అని=QUOTATIVE | V2 చెప్పాను=say+i+PAST .
      clauses: 2=main 3=under-2
  questions:
    - మియా ఎంత ఆలస్యంగా వచ్చింది? | ఇరవై నిమిషాలు. | ఐదు నిమిషాలు. | ఒక గంట.
    - క్లయింట్ అక్కడ ఎందుకు లేరు? | సమావేశానికి ఇంకా సమయం ఉంది. | ఆయన అప్పటికే వెళ్ళిపోయారు. | ఆయనకు రైలు తప్పిపోయింది.

two-sides:
  title: రెండు కోణాలు
  patterns:
    contrasting-facts:
      name: రెండు విషయాల మధ్య తేడా చూపడం
      shape:
        - S V , S మాత్రం V
        - S V+తే , S V
      notes: whereas-with(మాత్రం) whereas-with(-తే) parallel-halves
    despite-obstacles:
      name: అడ్డంకి ఉన్నా మారనిది
      shape:
        - … V+ఇనప్పటికీ S V
        - … V+ఇనా సరే S V
      notes: despite-with(-అప్పటికీ) even-if-with(-ఇనా_సరే)
      forms:
        - పడింది → పడినప్పటికీ
        - ప్రచురించరు → ప్రచురించకపోయినా
  sentences:
    contrasting-facts.1:
      say: S ఒమర్=omar | C ఆశావాది=optimist , | S2 అతని=his భార్య=wife | L2 [ మాత్రం=whereas@whereas-with(మాత్రం) ] | C2 నిరాశావాది=pessimist .
      clauses: 2=main
      not: అతని భార్య మాత్రం > మాత్రం అతని భార్య / అతని మాత్రం భార్య @linker-after-subject / అతని భార్యను మాత్రం @subject-case(NOMINATIVE)
    contrasting-facts.2:
      say: E నాకు=i+DATIVE | S సమకాలీన=contemporary నిర్మాణశైలి=architecture | C ఇష్టం=like , | E2 మా=our>my అన్నయ్యకు=older-brother+DATIVE | L2 [ మాత్రం=whereas@whereas-with(మాత్రం) ] | S2 మధ్యయుగపు=medieval కోటలు=castle+PLURAL | C2 ఇష్టం=like>prefer .
      clauses: 2=main
      also: ((E S) C , E2 L2 S2 C2 / E2 S2 C2 , E L2 S C)
    contrasting-facts.3:
      say: S2 పట్టణ=urban జనాభా=population | V2 పెరుగుతుంటే=grow+while>grow+whereas@whereas-with(-తుంటే) , | S గ్రామీణ=rural జనాభా=population | V తగ్గుతోంది=shrink+PROGRESSIVE .
      not: పెరుగుతుంటే > పెరగడం / పెరిగే / పెరగాలని @whereas-with(-తుంటే)
    contrasting-facts.4:
      say: E నీకు=you+DATIVE | S స్థిరమైన=fixed జీతం=salary | V ఉంది=exist>have , | S2 నా=my ఆదాయం=income | L2 [ మాత్రం=whereas@whereas-with(మాత్రం) ] | T2 ప్రతి=every నెలా=month | V2 మారుతుంది=change-intransitive .
      clauses: 2=main
      also: (E S V , T2 S2 L2 V2 / (S2 T2) V2 , E L2 S V)
      not: నా ఆదాయం మాత్రం > మాత్రం నా ఆదాయం / నా మాత్రం ఆదాయం @linker-after-subject / నా ఆదాయాన్ని మాత్రం @subject-case(NOMINATIVE)
    contrasting-facts.5:
      say: S2 గుడ్లగూబలు=owl+PLURAL | T2 సాధారణంగా=usually | T2b రాత్రిపూట=night+at | V2 వేటాడితే=hunt+if>hunt+whereas@whereas-with(-తే) , | S గద్దలు=eagle+PLURAL | T పగటిపూట=daytime+in | V వేటాడతాయి=hunt .
      also: ((S2 T2 T2b) V2 , (S T) V / S T V2 , (S2 T2) T2b V)
    despite-obstacles.1:
      say: S2 భారీ=heavy-intense వర్షం=rain | V2 పడినప్పటికీ=fall+despite@despite-with(-అప్పటికీ) , | S [ ఆమె=she ] | O [ తన=her:తన ] మొదటి=first మారథాన్=marathon | V పూర్తి_చేసింది=finish+PAST .
      also: (S2-V2 S O) V
      not: పడినప్పటికీ > పడినప్పటి / పడటం / పడటానికి @despite-with(-అప్పటికీ)
    despite-obstacles.2:
      say: O2 నా=my నవలను=novel+ACCUSATIVE | S2 ఎవరూ=nobody | V2 ప్రచురించకపోయినా=publish+not+even-if@even-if-with(-ఇనా_సరే) [ సరే=even-if+PART ] , | S [ నేను=i ] | V రాస్తూనే=write+PROGRESSIVE+EMPHASIS | Vb ఉంటాను=stay>continue .
      also: ((O2 S2)-V2 S) V Vb
      not: ప్రచురించకపోయినా > ప్రచురించినా @negative-concord(ఎవరూ) / ప్రచురించని / ప్రచురించకపోయిన @even-if-with(-ఇనా_సరే)
    despite-obstacles.3:
      say: S2 పింఛను=pension | C2 తక్కువే=low+EMPHASIS>modest-small | V2 అయినప్పటికీ=despite@despite-with(అయినప్పటికీ) , | S [ ఆయన=he:ఆయన ] | T ఎప్పుడూ=always | R పొరుగువారికి=neighbor+DATIVE | M ఉదారంగా=generously | V సహాయం_చేస్తారు=help .
      also: (S2 C2 V2 , (S T R M) V / S S2 C2 V2 , (T R M) V)
    despite-obstacles.4:
      say: S2 నియమాలు=rule+PLURAL | C2 అర్థరహితంగా=absurd | V2 అనిపించినా=seem+even-if@even-if-with(-ఇనా_సరే) [ సరే=even-if+PART ] , | S [ మీరు=you-plural ] | O [ వాటిని=they:అవి+ACCUSATIVE ] | V పాటించాలి=obey+must .
      also: (S2 C2 V2 , O S V / S S2 C2 V2 O V / C2 V2 , (S S2) V)
    despite-obstacles.5:
      say: S2 అనేక=several ఎదురుదెబ్బలు=setback+PLURAL | V2 తగిలినప్పటికీ=hit:తగలడం+despite@despite-with(-అప్పటికీ) , | M ఫలితం=outcome గురించి=about | S [ మేము=we+EXCLUSIVE ] | T ఇంకా=still | C ఆశావహంగానే=optimistic+EMPHASIS | V ఉన్నాం=be .
      also: (S2 V2 , (M S T) C V / S S2 V2 (M T) C V)
      not: తగిలినప్పటికీ > తగిలినప్పటి / తగలడం / తగలడానికి @despite-with(-అప్పటికీ)
    story.1:
      say: E నీనాకు=nina+DATIVE | O నక్షత్రాలు=star+PLURAL | V చూడాలని=watch+VOLITIONAL | Vb ఉంది=exist>want , | E2 లియోకు=leo+DATIVE | L2 మాత్రం=whereas | P2 చలిమంట=fireplace పక్కనే=next-to+EMPHASIS | V2 ఉండాలని=stay+VOLITIONAL | V2b ఉంది=exist>want .
      clauses: 2=main
    story.2:
      say: M2 ఒంటరిగా=alone | V2 వెళ్ళాల్సి_వచ్చినా=go+must+even-if సరే=even-if+PART , | S నేను=i | P కొండ=hill పైకి=up | V వెళ్తాను=go+FUTURE .
    story.3:
      say: S2 మంచులాంటి=icy గాలి=wind | V2 వీస్తున్నప్పటికీ=blow+despite , | S లియో=leo | M3 అదేపనిగా=constantly | V3 సణుగుతూ=grumble+CONVERB | O ఆమె=her టెలిస్కోప్=telescope | V మోశాడు=carry+PAST .
    story.4:
      say: P పైన=over>top | S అతను=he | M2 టెలిస్కోప్=telescope గుండా=through | V2 చూసి=look+CONVERB , | M ఆశ్చర్యంతో=amazement+with | V నోరెళ్ళబెట్టాడు=gasp+PAST .
    story.5:
      say: T రెండు=two గంటల=hour+PLURAL తర్వాత=later | E నీనాకు=nina+DATIVE | M ఎలాగైనా=desperately | P ఇంటికి=home+to | V వెళ్ళిపోవాలని=go+VOLITIONAL | Vb ఉంది=exist>want , | S2 లియో=leo | L2 మాత్రం=whereas | V2 కదలనంటున్నాడు=move+not+say>refuse+leave .
      clauses: 2=main
  questions:
    - పైకి వెళ్ళే దారిలో లియో ఏం చేశాడు? | టెలిస్కోప్ మోశాడు. | పాట పాడాడు. | ఫోటోలు తీశాడు.
    - చివరికి ఇంటికి వెళ్ళాలనుకున్నది ఎవరు? | నీనా. | లియో. | ఇద్దరూ.
