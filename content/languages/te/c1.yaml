emphasis:
  title: నొక్కి చెప్పడం
  patterns:
    singling-out:
      name: ఒక వ్యక్తిని లేదా వస్తువును ప్రత్యేకంగా చూపడం
      shape:
        - O V+ఇంది C+ఏ
        - S+ఏ O V
      notes: single-out-with(-ఏ) focus-last
      forms:
        - నీనా → నీనానే
        - మీరు → మీరే
        - టోక్యోలో → టోక్యోలోనే
    leading-up:
      name: అసలు విషయానికి దారి తీయడం
      shape:
        - … V+ఏది C
        - … V+ఆల్సింది C
      notes: lead-up-with(-ది) focus-last no-verb-be
      forms:
        - కావాలి → కావాల్సింది
        - మెచ్చుకుంటాం → మెచ్చుకునేది
  sentences:
    singling-out.1:
      say: P2 పాత=old వంతెన=bridge దగ్గర=near | O2 శిలాజాన్ని=fossil+ACCUSATIVE | V2 కనుక్కున్నది=find+NOMINALIZER | C@focus-last నీనానే=nina+EMPHASIS@single-out-with(-ఏ) .
      clauses: 2=S
      also: ((P2 O2) V2 C / (C P2 O2) V2)
      not: నీనానే > నీనాకే / నీనాలోనే / నీనాదే @form-needed(NOMINATIVE)
    singling-out.2:
      say: R2 ఈ=this డిజైన్‌కు=design+DATIVE | O2 ఇంత=so-degree:ఇంత అందాన్ని=beautiful:అందం+ACCUSATIVE | V2 ఇచ్చేది=give+NOMINALIZER>make | C@focus-last [ దాని=its ] సరళతే=simplicity+EMPHASIS@single-out-with(-ఏ) .
      clauses: 2=S
      also: (C R2) O2 V2
    singling-out.3:
      say: S3 [ నేను=i ] | O3 స్టూడియో=studio | V3 మూసేయాలనుకున్నప్పుడు=close+want+when-link | R2 [ నాకు=i+DATIVE ] | V2 ధైర్యం_చెప్పింది=reassure+NOMINALIZER | C@focus-last మీరే=you:మీరు+EMPHASIS@single-out-with(-ఏ) .
      clauses: 2=S 3=under-2
      also:
        - (O3 S3 V3 R2 V2 C / S3 O3 V3 (C R2) V2)
        - C S3 O3 V3 R2 V2
      not: మీరే > నువ్వే @polite-you(మీరు) / మిమ్మల్నే / మీకే @form-needed(NOMINATIVE)
    singling-out.4:
      say: S2 మనం=we:మనం+INCLUSIVE | T2 మొదటిసారి=first-time | M2 [ ఒక=INDEFINITE ] పెద్ద=large ప్రాజెక్టులో=project+in | V2 కలిసి_పనిచేసింది=collaborate+NOMINALIZER | C@focus-last టోక్యోలోనే=tokyo+in+EMPHASIS@single-out-with(-ఏ) .
      clauses: 2=S
      also: ((S2 T2 M2)-V2 C)
      not: కలిసి_పనిచేసింది > కలిసి_పనిచేసిన / కలిసి_పనిచేసి / కలిసి_పనిచేస్తూ @form-needed(NOMINALIZER)
    singling-out.5:
      say: O2 సహోద్యోగులను=colleague+PLURAL+ACCUSATIVE | V2 నొప్పించేది=offend+NOMINALIZER | C అతని=his విమర్శ=criticism | X కాదు=not , | Cb@focus-last [ అతని=his ] వెటకారమే=sarcasm+EMPHASIS@single-out-with(-ఏ) .
      clauses: 2=S
      also: (O2 V2 Cb , C X / C X , Cb O2 V2 / Cb O2 V2 , C X)
    leading-up.1:
      say: E2 నాకు=i+DATIVE | V2 కావాల్సింది=need+NOMINALIZER@lead-up-with(కావాల్సింది) | C@focus-last బాగా=well>good గాలి_ఆడే=ventilation:గాలి_ఆడటం [ ఒక=INDEFINITE ] విశాలమైన=spacious గది=room .
      clauses: 2=S
      also:
        - C E2 V2
        - నాకు కావాల్సింది ఒక విశాలమైన, బాగా గాలి ఆడే గది.
        - నాకు కావాల్సింది బాగా గాలి ఆడే విశాలమైన ఒక గది.
        - నాకు కావాల్సింది విశాలమైన, బాగా గాలి ఆడే ఒక గది.
      not: కావాల్సింది > కావాల్సిన / కావాలని / కావాల్సి @lead-up-with(కావాల్సింది)
    leading-up.2:
      say: P2 నీనాలో=nina+in | S2 మేము=we+EXCLUSIVE | M2 ఎక్కువగా=more>most | V2 మెచ్చుకునేది=admire+NOMINALIZER@lead-up-with(మెచ్చుకునేది) | C@focus-last కష్టకాలంలో=difficult+times-period+in ఆమె=she [ చూపించే=show+ATTRIBUTIVE ] మనోనిబ్బరం=resilience .
      clauses: 2=S
      also:
        - (P2 S2 M2) V2 C
        - నీనాలో మేము ఎక్కువగా మెచ్చుకునేది ఆమె కష్టకాలంలో చూపించే మనోనిబ్బరం.
        - C (P2 S2 M2) V2
    leading-up.3:
      say: O2 పరిశోధకులను=researcher+PLURAL+ACCUSATIVE | V2 కలవరపెడుతున్నది=worry-someone+NOMINALIZER@lead-up-with(కలవరపెడుతున్నది) | C@focus-last మన=our:మన నదుల్లో=river+PLURAL+in జీవవైవిధ్యం=biodiversity తగ్గిపోవడం=diminish+VERBAL_NOUN>loss .
      clauses: 2=S
      also:
        - C O2 V2
        - పరిశోధకులను కలవరపెడుతున్నది జీవవైవిధ్యం మన నదుల్లో తగ్గిపోవడం.
      not: కలవరపెడుతున్నది > కలవరపెడుతూ / కలవరపెట్టి @lead-up-with(కలవరపెడుతున్నది) / కలవరపడుతున్నది @transitive-pair(కలవరపడటం,కలవరపెట్టడం)
    leading-up.4:
      say: T2 విసుగెత్తించే=tedious సమావేశం=meeting తర్వాత=after | E2 నాకు=i+DATIVE | V2 కావాల్సిందల్లా=want+NOMINALIZER+all@lead-up-with(కావాల్సిందల్లా) | C@focus-last హాయినిచ్చే=refreshing నడక=walk-noun [ మాత్రమే=only ] .
      clauses: 2=S
      also: (E2 T2 V2 C / E2 V2 T2 C)
    leading-up.5:
      say: S2 [ మీరు=you:మీరు+POLITE ] | T2 ముందుగా=first-adv | V2 చేయాల్సింది=do+should+NOMINALIZER@lead-up-with(చేయాల్సింది) | C@focus-last వంటగదిలోని=kitchen+in ప్రతి=every ఉపకరణం=appliance ప్లగ్_తీసేయడం=unplug+VERBAL_NOUN .
      clauses: 2=S
      also: T2 S2 V2 C
      not: చేయాల్సింది > చేయాల్సిన / చేయాలని / చేయాల్సి @lead-up-with(చేయాల్సింది)
    story.1:
      say: P2 తోటలో=garden+in | S2 మరో=other:మరో మొలక=seedling | V2 మాయమైందని=disappear+that-clause | S సిల్వా_గారు=mr-silva | T రోజూ=day+every ఉదయం=morning | V గమనించేవారు=notice+HABITUAL>discover .
      clauses: 2=O
    story.2:
      say: O3 నా=my కూరగాయలను=vegetable+PLURAL+ACCUSATIVE | V3 నాశనం_చేస్తున్నది=destroy+NOMINALIZER | C2 మీ=your:మీ కుక్కేనని=dog+EMPHASIS+that-clause | E నాకు=i+DATIVE | C గట్టి_నమ్మకం=certain:గట్టి_నమ్మకం .
      clauses: 2=S 3=S2
    story.3:
      say: M2 ఆయనతో=he:ఆయన+with కలిసి=together | O3 తోటకు=garden+DATIVE | V3 కాపలా_కాస్తూ=watch:కాపలా_కాయడం+CONVERB | O2 ఒక=INDEFINITE చల్లని=chilly రాత్రి=night | V2 గడపడానికి=spend-time+DATIVE | S టామ్=tom | M అయిష్టంగానే=reluctantly | V ఒప్పుకున్నాడు=agree-consent+PAST .
      clauses: 2=O 3=under-2
    story.4:
      say: T2 అర్ధరాత్రి=midnight | S2 వాళ్ళు=they | V2 చూసింది=see+NOMINALIZER | P3 లెట్యూస్=lettuce వైపు=toward | V3 కవాతు_చేస్తున్న=march-verb+ATTRIBUTIVE | C నత్తల=snail+PLURAL సైన్యాన్ని=army+ACCUSATIVE .
      clauses: 2=S 3=in-C
    story.5:
      say: T మర్నాడు=next+day | E కుక్కకు=dog+DATIVE | S అధికారిక=formal క్షమాపణ=apology , ఒక=INDEFINITE భారీ=enormous ఎముక=bone | V అందాయి=receive+PAST .
  questions:
    - కూరగాయలను నాశనం చేస్తున్నది ఏమిటి? | నత్తలు. | పావురాలు. | టామ్ కుక్క.
    - క్షమాపణతో పాటు కుక్కకు ఏం అందింది? | ఎముక. | బంతి. | దుప్పటి.

whatever-happens:
  title: ఏం జరిగినా
  patterns:
    no-matter-how:
      name: ఎంతైనా తేడా లేదని చెప్పడం
      shape: S ఎంత … V+ఇనా , S V
      notes: no-matter-with(ఎంత_…_-ఇనా) converb-before-main
      forms:
        - పొగడటం → ఎంత పొగిడినా
        - చేయడం → ఎన్నిసార్లు చేసినా
    covering-every-case:
      name: అన్ని సందర్భాలకూ వర్తించడం
      shape:
        - ఏం V+ఇనా S V
        - V+ఇనా V+కపోయినా S V
      notes: no-matter-with(-ఇనా) whether-or-not-with(-ఇనా_…_-కపోయినా)
      forms:
        - జరగడం → ఏం జరిగినా
        - నచ్చడం → నచ్చినా నచ్చకపోయినా
  sentences:
    no-matter-how.1:
      say: S సారా=sara | M2 ఎంత=how-much>how | V2 అలసిపోయినా=tired+no-matter@no-matter-with(ఎంత_…_-ఇనా) , | M రోగులతో=patient+PLURAL+with | T ఎప్పుడూ=always | C సున్నితంగానే=tactful:సున్నితమైన+EMPHASIS | V ఉంటుంది=be .
      also: (S M2 V2 , T M C V / M2 V2 , (S M T) C V)
    no-matter-how.2:
      say: S2 [ నువ్వు=you ] | O2 [ నన్ను=i+ACCUSATIVE ] | M2 ఎంత=how-much>how+much | V2 పొగిడినా=flatter+no-matter@no-matter-with(ఎంత_…_-ఇనా) , | O నా=my కారు=car | R [ నీకు=you+DATIVE ] | V ఇవ్వను=give+not+i>lend+not .
      also: (S2 O2 M2) V2 , (O R) V
      not: పొగిడినా > పొగిడితే / పొగిడిన / పొగడటం @no-matter-with(ఎంత_…_-ఇనా)
    no-matter-how.3:
      say: S2 [ మేము=we+EXCLUSIVE ] | O2 బాల్కనీని=balcony+ACCUSATIVE | T2 ఎన్నిసార్లు=how-many+time-occasion>how+often | V2 శుభ్రం_చేసినా=clean-verb+no-matter@no-matter-with(ఎన్నిసార్లు_…_-ఇనా) , | S పావురాలు=pigeon+PLURAL | T [ మళ్ళీ=again>return ] | V వస్తూనే=come+PROGRESSIVE>return ఉంటాయి=stay>always .
      also: ((S2 O2 T2) V2 , (S T) V / S S2 O2 T2 V2 T V)
      not: శుభ్రం_చేసినా > శుభ్రం_చేస్తే / శుభ్రం_చేసిన / శుభ్రం_చేయడం @no-matter-with(ఎన్నిసార్లు_…_-ఇనా)
    no-matter-how.4:
      say: C2 ఎంత=how-much>how నమ్మశక్యంగా=plausible | V2 అనిపించినా=sound-verb+no-matter@no-matter-with(ఎంత_…_-ఇనా) , | O ప్రతి=every పుకారునూ=rumor+ACCUSATIVE | S విలేకరి=journalist | V సరిచూసుకోవాలి=check+must .
      also: (C2-V2 O S) V
    no-matter-how.5:
      say: S2 పని=task | C2 ఎంత=how-much>how కష్టంగా=daunting | V2 అనిపించినా=seem+no-matter@no-matter-with(ఎంత_…_-ఇనా) , | S ఈ=this మహిళలు=woman+PLURAL | O [ దాన్ని=it+ACCUSATIVE ] | V పూర్తి_చేస్తారు=finish+FUTURE .
      also: (S2 C2 V2 , O S V / S S2 C2 V2 O V / C2 V2 , (S S2) V)
      not: అనిపించినా > అనిపిస్తే / అనిపించిన / అనిపించడం @no-matter-with(ఎంత_…_-ఇనా)
    covering-every-case.1:
      say: P2 ఆఫీసులో=office+in>work-noun | S2 ఏం=what:ఏం>whatever | V2 జరిగినా=happen+no-matter@no-matter-with(ఏం_…_-ఇనా) , | S [ నువ్వు=you ] | T ఎప్పుడైనా=ever>always | R నాతో=i+with | V మనసు_విప్పి_చెప్పవచ్చు=confide+can .
      also: (P2 S2 V2 , (S T R) V / S P2 S2 V2 (T R) V)
      not: జరిగినా > జరిగిన / జరగడం / జరిగి @no-matter-with(ఏం_…_-ఇనా)
    covering-every-case.2:
      say: O2 ఈ=this అద్భుతమైన=ingenious యంత్రాన్ని=mechanism+ACCUSATIVE | S2 ఎవరు=who>whoever | V2 రూపొందించినా=design-verb+no-matter@no-matter-with(ఎవరు_…_-ఇనా) , | E వారికి=they:వారు+DATIVE | M గడియారాల=clock+PLURAL గురించి=about | Mb బాగా=well>much | V తెలుసు=know .
      also:
        - (O2 S2) V2 , (E M) Mb V
        - అద్భుతమైన ఈ యంత్రాన్ని ఎవరు రూపొందించినా, వారికి గడియారాల గురించి బాగా తెలుసు.
    covering-every-case.3:
      say: S2 ఫలితం=result | V2 నచ్చినా=like:నచ్చడం+whether నచ్చకపోయినా=like:నచ్చడం+or+not@whether-or-not-with(నచ్చినా_నచ్చకపోయినా) , | S [ మనం=we:మనం+INCLUSIVE ] | O ఇన్వాయిస్=invoice | V చెల్లించాల్సిందే=pay+must+EMPHASIS .
      also: (S2-V2 S O) V
      not: నచ్చకపోయినా > నచ్చకపోతే / నచ్చలేదు / నచ్చని @whether-or-not-with(నచ్చినా_నచ్చకపోయినా)
    covering-every-case.4:
      say: S మియా=mia | P2 ఎక్కడికి=where-to>wherever | V2 వెళ్ళినా=go+no-matter@no-matter-with(ఎక్కడికి_…_-ఇనా) , | O [ ఒక=INDEFINITE ] స్కెచ్_పుస్తకం=sketchbook , | Ob కొన్ని=a-few పెన్సిళ్ళు=pencil+PLURAL | V తీసుకెళ్తుంది=take:తీసుకెళ్ళడం .
      also:
        - (S P2-V2) (O , Ob / Ob , O) V
        - P2 V2 , (O , Ob / Ob , O) S V
      not: వెళ్ళినా > వెళ్ళిన / వెళ్ళడం / వెళ్ళే @no-matter-with(ఎక్కడికి_…_-ఇనా)
    covering-every-case.5:
      say: S [ మీరు=you:మీరు+POLITE ] | O2 ఏ=which>whichever ప్రయాణ_మార్గం=itinerary | V2 ఎంచుకున్నా=choose+no-matter@no-matter-with(ఏ_…_ఎంచుకున్నా) , | P ద్వీపకల్పంలో=peninsula+in | O రెండు=two రాత్రులు=night+PLURAL | V గడుపుతారు=spend-time+FUTURE .
      also: (S O2 V2 , O P V / O2 V2 , (S P O) V)
    story.1:
      say: S3 ఏం=what:ఏం>whatever | V3 జరిగినా=happen+no-matter | P2 ఆమె=her పార్టీలో=party+in | O2 గిటార్=guitar | V2 వాయిస్తానని=play-music+that-clause | S ఒమర్=omar | R కూతురికి=daughter+DATIVE | V మాట_ఇచ్చాడు=promise+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T ఆ=that రోజు=day | M2 ఎంత=how-much>how+hard-adv | V2 వెతికినా=search+no-matter | E అతనికి=he+DATIVE | S గిటార్=guitar | V దొరకలేదు=find:దొరకడం+not .
    story.3:
      say: E2 నీ=you దగ్గర=near | S2 వాద్యం=instrument | V2 ఉన్నా=exist+whether>have లేకపోయినా=or+not , | S పదిమంది=ten పిల్లలు=child+PLURAL | O కచేరీ=concert కోసం=for | V ఎదురుచూస్తున్నారు=wait>expect .
    story.4:
      say: S అతను=he | O గిన్నెలు=pot+PLURAL , చెక్క=wooden గరిటెలు=spoon:గరిటె+PLURAL | V పంచాడు=hand-out+PAST , | S2 అప్పటికప్పుడు_జరిగిన=spontaneous ఆ=that కచేరీ=concert | O2 అఖండ=phenomenal విజయం=success | V2 సాధించింది=get:సాధించడం+PAST>be .
      clauses: 2=main
    story.5:
      say: P2 నీ=your గిన్నెల్లోంచి=pot+PLURAL+out | T2 ఇప్పటివరకు=now+until>ever | V2 వచ్చిన=come+ATTRIBUTIVE | S వాటిలో=they:అవి+among ఉత్తమమైనది=good:ఉత్తమమైన+SUPERLATIVE | C ఇదే=this:ఇది+EMPHASIS>that .
      clauses: 2=in-S
  questions:
    - ఒమర్‌కు వచ్చిన సమస్య ఏమిటి? | గిటార్ కనిపించలేదు. | చేతికి దెబ్బ తగిలింది. | పాటలు మర్చిపోయాడు.
    - పిల్లలు గిన్నెలతో ఏం చేశారు? | సంగీతం వాయించారు. | సూప్ వండారు. | గోపురం కట్టారు.

hindsight:
  title: వెనక్కి తిరిగి చూస్తే
  patterns:
    another-present:
      name: గతం వేరుగా ఉంటే ఈరోజు ఎలా ఉండేదో ఊహించడం
      shape: … V+ఇ ఉంటే , ఇప్పుడు S V+ఏవాడు
      notes: mixed-condition unreal-past-with(-ఇ_ఉంటే) unreal-result-with(-ఏవాడు)
    deducing-the-past:
      name: ఏం జరిగి ఉంటుందో ఊహించడం
      shape:
        - S V+ఇ ఉంటారు
        - S V+ఇ ఉండవచ్చు
        - S V+ఇ ఉండదు
      notes: past-deduction-with(-ఇ_ఉంటారు) possibility-with(-ఇ_ఉండవచ్చు) helper-after-verb
      forms:
        - తిన్నారు → తిని ఉంటారు
        - ఆగిపోయింది → ఆగిపోయి ఉంటుంది
  sentences:
    another-present.1:
      say: S2 [ నేను=i ] | T2 నిన్న_రాత్రి=last-night | O2 ఫోన్=phone | V2 ఛార్జ్_చేసి=charge-battery ఉంటే=AUXILIARY+if@mixed-condition , | T ఇప్పుడు=now | S [ మనం=we:మనం+INCLUSIVE ] | V దారి_తప్పేవాళ్ళం=lost+HABITUAL+PAST | X కాదు=not .
      also: (S2 T2 O2) V2 , (T S) V X
      not: కాదు > లేదు / వద్దు / కూడదు @negation-with(కాదు)
    another-present.2:
      say: S2 [ నువ్వు=you ] | O2 ఇంకా=COMPARATIVE మంచి=good బూట్లు=shoe+PLURAL | V2 వేసుకుని=wear ఉంటే=AUXILIARY+if@mixed-condition , | T ఇప్పుడు=now | E [ నీకు=you+DATIVE ] | S బొబ్బలు=blister+PLURAL | V ఉండేవి=exist+HABITUAL+PAST>have | X కావు=not+PLURAL .
      also: (S2 O2) V2 , (T E S) V X
      not: వేసుకుని > వేసుకున్నావు / వేసుకున్న / వేసుకుంటావు @unreal-past-with(-ఇ_ఉంటే)
    another-present.3:
      say: O2 శిక్షణ=apprenticeship | V2 పూర్తి_చేసి=finish ఉంటే=AUXILIARY+if@mixed-condition , | S [ అతను=he ] | T ఈరోజు=today | C వడ్రంగిగా=carpenter+as | V ఉండేవాడు=be+HABITUAL+PAST .
      also: (S O2 V2 , T C V / O2 V2 , T S C V)
      not: ఉండేవాడు > ఉన్నాడు / ఉండే @unreal-result-with(-ఏవాడు) / ఉండేది @verb-agrees-gender
    another-present.4:
      say: S2 [ వాళ్ళు=they ] | O2 వారసత్వ_ఆస్తిని=inheritance+ACCUSATIVE | V2 దుబారా_చేయకపోయి=squander+not ఉంటే=AUXILIARY+if@mixed-condition , | S పండ్లతోట=orchard | T ఇప్పటికీ=still:ఇప్పటికీ | E వాళ్ళకే=they+DATIVE+EMPHASIS | V ఉండేది=exist+HABITUAL+PAST>own-verb .
      also: (S2 O2) V2 , (S T E) V
    another-present.5:
      say: S2 తల్లిదండ్రులు=parent | M2 అంత=so-degree+much | V2 త్యాగం_చేయకపోయి=sacrifice-verb+not ఉంటే=AUXILIARY+if@mixed-condition , | S సారా=sara | T ఈరోజు=today | C డాక్టర్=doctor | V అయ్యేదా=become+HABITUAL+PAST+QUESTION>be ?
      also: (S2 M2 V2 , T S C V / S S2 M2 V2 , T C V)
    deducing-the-past.1:
      say: S ఎవరో=someone | O కేకు=cake | V తిని=eat | Vb ఉంటారు=be+FUTURE>must-deduction@past-deduction-with(-ఇ_ఉంటారు) , | L2 ఎందుకంటే=because | P2 అంతటా=everywhere | S2 తునకలు=crumb+PLURAL | V2 ఉన్నాయి=exist .
      also:
        - (S O) V Vb , L2 (P2 S2) V2
        - ((P2 S2) V2 , (S O) V Vb / (S O) V Vb , (P2 S2) V2) ~L2
      not: తిని > తిన్నారు / తిన్న / తినడం @verb-form-before(ఉంటారు,CONVERB)
    deducing-the-past.2:
      say: S నీ=your పాస్‌పోర్ట్=passport | V గడువు_ముగిసి=expire | Vb ఉండదు=AUXILIARY+not@past-deduction-with(-ఇ_ఉండదు) , | L2 ఎందుకంటే=because | S2 [ నువ్వు=you ] | O2 [ దాన్ని=it+ACCUSATIVE ] | T2 గత=last-previous సంవత్సరమే=year+only | V2 రెన్యూ_చేశావు=renew+PAST .
      also:
        - S V Vb , L2 (S2 O2 T2) V2
        - S V Vb , (S2 O2 T2) V2 ~L2
        - (S2 T2) V2 , S V Vb ~L2
    deducing-the-past.3:
      say: O2 ఆఫీసు=office | V2 సర్దుతున్నప్పుడు=tidy-verb+while | S [ నేను=i ] | O రసీదును=receipt+ACCUSATIVE | V ఎక్కడో_పెట్టి=misplace | Vb ఉండవచ్చు=AUXILIARY+may@possibility-with(-ఇ_ఉండవచ్చు) .
      also: (O2-V2 S O) V Vb
    deducing-the-past.4:
      say: S రేడియేటర్లు=radiator+PLURAL | C చల్లగా=cold | V ఉన్నాయి=be , | L2 కాబట్టి=so:కాబట్టి | T2 రాత్రి=night | S2 హీటింగ్=heating | V2 ఆగిపోయి=stop | V2b ఉంటుంది=be+FUTURE>must-deduction@past-deduction-with(-ఇ_ఉంటుంది) .
      clauses: 2=main
      also: S C V , L2 S2 T2 V2 V2b
      not: ఆగిపోయి > ఆగిపోయింది / ఆగిపోయిన / ఆగిపోతుంది @verb-form-before(ఉంటుంది,CONVERB)
    deducing-the-past.5:
      say: M కఠినమైన=difficult:కఠినమైన భూభాగం=terrain వల్ల=because-of | S పర్వతారోహకులు=mountaineer+PLURAL | V వెనుదిరిగి=turn-back | Vb ఉండవచ్చు=AUXILIARY+may@possibility-with(-ఇ_ఉండవచ్చు) .
      also: S M V Vb
      not: వెనుదిరిగి ఉండవచ్చు > ఉండవచ్చు వెనుదిరిగి @helper-after-verb / వెనుదిరిగారు ఉండవచ్చు / వెనుదిరిగిన ఉండవచ్చు @verb-form-before(ఉండవచ్చు,CONVERB)
    story.1:
      say: E మియాకు=mia+DATIVE | P స్టూడియో=studio తలుపు=door దగ్గర=at | S వయొలెట్=violet పూలగుత్తి=bouquet | V కనిపించింది=appear+PAST>find , | L2 కానీ=but | S2 చీటీ=note ఏదీ=none | V2 లేదు=exist+not .
      clauses: 2=main
    story.2:
      say: S ఎవరో=someone సిగ్గరి=timid ఆరాధకుడు=admirer | O2 వాటిని=they:అవి+ACCUSATIVE | R2 నీ=you కోసం=for | V2 వదిలిపెట్టి=leave-behind+CONVERB | V పారిపోయి=run-away | Vb ఉంటాడు=be+FUTURE>must-deduction .
    story.3:
      say: S2 నేను=i | T2 సమయానికి=on-time | P2 పనికి=work-noun+to | V2 వచ్చి=come ఉంటే=AUXILIARY+if , | S3 అతను=he>it | C3 ఎవరో=who+QUESTION | E నాకు=i+DATIVE | V తెలిసేది=know+HABITUAL+PAST .
      clauses: 3=S
    story.4:
      say: O3 సారా=sara కోసం=for కొన్న=buy+ATTRIBUTIVE బహుమతిని=gift+ACCUSATIVE | V3 వెతుక్కుంటూ=look-for+CONVERB | S2 ఒమర్=omar | V2 హడావిడిగా_వచ్చే=rush-in+ATTRIBUTIVE | L2 వరకు=until , | S వాళ్ళు=they | T రోజంతా=day+all | V ఊహాగానాలు_చేశారు=speculate+PAST .
      clauses: 3=under-2
    story.5:
      say: O2 బూటు_లేసు=shoelace | V2 కట్టుకుంటున్నప్పుడు=tie+while | O పూలు=flower+PLURAL | P ఇక్కడే=here+EMPHASIS | V వదిలిపెట్టి=leave-behind | Vb ఉంటాను=be+FUTURE+i>must-deduction !
  questions:
    - ఆ పూలు నిజానికి ఎవరి కోసం? | సారా కోసం. | మియా కోసం. | నీనా కోసం.
    - ఒమర్ పూలను ఎందుకు కింద పెట్టి ఉంటాడు? | బూటు లేసు కట్టుకోవడానికి. | ఫోన్ ఎత్తడానికి. | తాళంచెవులు వెతకడానికి.

saying-it-briefly:
  title: క్లుప్తంగా చెప్పడం
  patterns:
    act-after-act:
      name: ఒక పనిని తర్వాతిదానితో క్లుప్తంగా కలపడం
      shape:
        - S O V+ఇ , V
        - O V+ఆక , S V
      notes: linking-verb-form(-ఇ) after-with(-ఆక) converb-before-main
      forms:
        - సేకరించడం → సేకరించి
        - పరిశీలించడం → పరిశీలించాక
    accompanying-circumstance:
      name: అదే సమయంలో జరిగేదాన్ని చేర్చడం
      shape:
        - S O V+తూ V
        - S V+తుంటే S V
      notes: accompanying-with(-తూ) shared-subject
      forms:
        - సణగడం → సణుగుతూ
        - కొట్టడం → కొడుతుంటే
  sentences:
    act-after-act.1:
      say: O2 ఒప్పందంలోని=contract+in ప్రతి=every పేజీనీ=page+ACCUSATIVE | V2 క్షుణ్ణంగా_పరిశీలించి=scrutinize+CONVERB@linking-verb-form(పరిశీలించి) , | S నోవాక్_గారు=ms-novak | T ఎట్టకేలకు=finally | V సంతకం_చేశారు=sign+PAST .
      also: (S O2 V2 , T V / O2 V2 , T S V)
    act-after-act.2:
      say: P2 కెనడాలో=canada+in | V2 పెరగడంతో=grow-up+because@reason-with(-డంతో) | E నాకు=i+DATIVE | S సుదీర్ఘమైన=long , తీవ్రమైన=serious>cold చలికాలాలు=winter+PLURAL | C అలవాటే=habit+EMPHASIS>accustomed .
      also:
        - (E P2 V2 S C / P2 V2 S E C)
        - కెనడాలో పెరగడంతో నాకు తీవ్రమైన, సుదీర్ఘమైన చలికాలాలు అలవాటే.
    act-after-act.3:
      say: O2 వంటగదిని=kitchen+ACCUSATIVE | V2 ఆధునికీకరించాక=renovate+after@after-with(-ఆక) , | M కొత్త=new ఫర్నిచర్=furniture కోసం=for | E మా=we+EXCLUSIVE దగ్గర=near | S డబ్బు=money | V మిగల్లేదు=remain+not .
      also:
        - O2 V2 , (M E S) V
        - E O2 V2 , (M S) V
      not: ఆధునికీకరించాక > ఆధునికీకరించడం / ఆధునికీకరించే / ఆధునికీకరించు @after-with(-ఆక)
    act-after-act.4:
      say: S పరిశోధకులు=researcher+PLURAL | O2 తగినన్ని=enough నమూనాలు=specimen+PLURAL | V2 సేకరించి=collect+CONVERB@linking-verb-form(సేకరించి) , | P ప్రయోగశాలకు=laboratory+to | V తిరిగి_వచ్చారు=return+PAST .
      also:
        - O2 V2 , (S P) V
        - పరిశోధకులు నమూనాలు తగినన్ని సేకరించి, ప్రయోగశాలకు తిరిగి వచ్చారు.
      not: సేకరించి > సేకరించడం / సేకరించు / సేకరించాయి @linking-verb-form(సేకరించి)
    act-after-act.5:
      say: T2 ఒకసారి=once | V2 మోసపోయాక=cheat-swindle:మోసపోవడం+after@after-with(-ఆక) , | S టామ్=tom | T ఇప్పుడు=now | M మరీ=too>unusually చౌకైన=cheap ఆఫర్ల=offer-noun+PLURAL విషయంలో=matter+in | C అప్రమత్తంగా=wary | V ఉంటున్నాడు=be .
      also: (T2 V2 , (S T M) C V / S T2 V2 , (T M) C V)
      not: మోసపోయాక > మోసపోవడం / మోసపో / మోసపోయింది @after-with(-ఆక)
    accompanying-circumstance.1:
      say: S లియో=leo | P2 [ ఒక=one ] చేతిలో=hand+in | O2 టికెట్=ticket | V2 గట్టిగా_పట్టుకుని=clutch+CONVERB@accompanying-with(పట్టుకుని) | P ప్లాట్‌ఫారం=platform వెంట=along | V పరిగెత్తాడు=run+PAST .
      also: (S (P2 O2)-V2 P) V
    accompanying-circumstance.2:
      say: M2 చలికి=cold-noun+because-of | S2 వేళ్ళు=finger+PLURAL | V2 మొద్దుబారుతుండగా=numb+while@accompanying-with(-తుండగా) | S [ మేము=we+EXCLUSIVE ] | O చివరి=last బస్సు=bus కోసం=for | V ఎదురుచూశాం=wait+PAST .
      also: ((M2 S2)-V2 S O) V
    accompanying-circumstance.3:
      say: S [ ఆ=that ] ఇద్దరు=two:ఇద్దరు వృద్ధ=elderly స్నేహితులు=friend+PLURAL | O2 [ తమ=their:తమ ] యవ్వనాన్ని=youth+ACCUSATIVE | V2 నెమరువేసుకుంటూ=reminisce+CONVERB@accompanying-with(-టూ) | P తోటలో=garden+in | V కూర్చున్నారు=sit+PAST .
      also: (S O2-V2 P) V
      not: నెమరువేసుకుంటూ > నెమరువేసుకోవడం / నెమరువేసుకో / నెమరువేసుకుంటే @accompanying-with(-టూ)
    accompanying-circumstance.4:
      say: P2 కిటికీ=window బయట=outside-of | S2 కార్లు=car+PLURAL | V2 హారన్_కొడుతుంటే=honk+while@accompanying-with(-తుంటే) | S [ నేను=i ] | O పని=work-noun మీద=on | V దృష్టి_పెట్టలేను=concentrate+can+not .
      also: ((P2 S2)-V2 S O) V
      not: హారన్_కొడుతుంటే > హారన్_కొడుతూ / హారన్_కొట్టడం / హారన్_కొట్టే @accompanying-with(-తుంటే)
    accompanying-circumstance.5:
      say: S ప్రయాణికులు=passenger+PLURAL | M2 సుదీర్ఘమైన=long ఆలస్యం=delay గురించి=about | V2 సణుగుతూ=grumble+CONVERB@accompanying-with(-తూ) | P గాలి_ఆడని=stuffy రైలు=train [ నుంచి=from ] | V దిగారు=descend+PAST>leave .
      also: (S M2-V2 P) V
      not: సణుగుతూ > సణగడం / సణుగు / సణిగితే @accompanying-with(-తూ)
    story.1:
      say: T2 రాత్రికి=night+for | O2 రెస్టారెంట్=restaurant | V2 మూసేశాక=close+after , | P3 పెట్టెల=box+PLURAL మధ్య=among | S3 ఏదో=something | V3 గరగరలాడటం=rustle+VERBAL_NOUN | E టామ్‌కు=tom+DATIVE | V వినిపించింది=hear+PAST .
      clauses: 3=S
    story.2:
      say: S2 గుండె=heart | V2 దడదడలాడుతుండగా=pound-beat+while , | M చేతిలో=hand+in బాణలితో=frying-pan+with | S అతను=he | P ఆ=that శబ్దం=noise వైపు=toward | V మెల్లగా_నడిచాడు=creep+PAST .
    story.3:
      say: M దొంగకు=thief+DATIVE బదులు=instead-of , | O2 బ్రెడ్=bread ముక్క=piece | V2 కొరుకుతున్న=gnaw+ATTRIBUTIVE | S ఒక=INDEFINITE దిక్కులేని=stray పిల్లిపిల్ల=kitten | V కనిపించింది=appear+PAST>find .
      clauses: 2=in-S
    story.4:
      say: O2 టామ్=tom దగ్గరున్న=near+be మేలైన=good:మేలైన చేపను=fish+ACCUSATIVE | V2 తిని=eat+CONVERB , | S ఆ=that చిన్న=small అతిథి=guest | P అతని=his టోపీలో=hat+in | V నిద్రపోయింది=fall-asleep+PAST .
    story.5:
      say: S ఆ=that బుల్లి=tiny భోజనప్రియురాలు=gourmet:భోజనప్రియురాలు | T ఇప్పుడు=now | Tb రోజూ=day+every సాయంత్రం=evening | P అక్కడే=there+EMPHASIS | V భోజనం_చేస్తుంది=dine , | O2 బిల్లు=bill మాత్రం=CONTRAST | T2 ఎప్పుడూ=always>never | V2 కట్టలేదు=pay:కట్టడం+not .
      clauses: 2=main
  questions:
    - శబ్దం చేస్తున్నది ఏమిటి? | పిల్లిపిల్ల. | దొంగ. | ముళ్ళపంది.
    - ఆ అతిథి ఎక్కడ నిద్రపోయింది? | టామ్ టోపీలో. | పెట్టెలో. | బాణలిలో.

reports:
  title: నివేదికలు
  patterns:
    naming-an-action:
      name: పనిని నామవాచకంగా చెప్పడం
      shape:
        - థియేటర్ కూల్చివేత O V
        - O V+డం … V
      notes: action-as-noun-with(-డం) owner-before-thing
      forms:
        - కూల్చడం → కూల్చివేత
        - నిలపడం → నిలిపివేత
        - పునరుద్ధరించడం → పునరుద్ధరణ
    formal-links:
      name: అధికారిక శైలిలో విషయాలను కలపడం
      shape:
        - M దృష్ట్యా S V
        - M కారణంగా S V
        - M ప్రకారం S V
      notes: formal-link-with(దృష్ట్యా) word-after-noun(ప్రకారం) postposition-takes-case(సంబంధించి,DATIVE)
  sentences:
    naming-an-action.1:
      say: E పాత=old వంతెన=bridge పునరుద్ధరణకు=restoration+DATIVE@action-as-noun-with(పునరుద్ధరణ) | S కనీసం=at-least రెండేళ్ళు=two+year | V పడుతుంది=take-time+FUTURE .
      also: S (V E)
      not: వంతెన పునరుద్ధరణకు > పునరుద్ధరణకు వంతెన @owner-before-thing / వంతెనను పునరుద్ధరణకు @owner-case(GENITIVE) / వంతెన పునరుద్ధరణను @verb-takes-case(పట్టడం,DATIVE)
    naming-an-action.2:
      say: M థియేటర్=theater కూల్చివేతతో=demolition+with@action-as-noun-with(కూల్చివేత) | P స్థానికుల=local+resident నుంచి=from | S ఫిర్యాదులు=complaint+PLURAL | V వెల్లువెత్తాయి=flood+rise>provoke+wave .
      also: (M P S) V
    naming-an-action.3:
      say: O2 పరికరాలను=equipment+ACCUSATIVE | M2 క్రమం_తప్పకుండా=regular | V2 తనిఖీ_చేయడం=inspection+do@action-as-noun-with(-డం) | O ప్రమాదం=accident జరిగే=happen+ATTRIBUTIVE అవకాశాన్ని=likelihood+ACCUSATIVE | M గణనీయంగా=substantially | V తగ్గిస్తుంది=reduce .
      clauses: 2=S
      also: (O2 M2) V2 (O M) V
      not: తనిఖీ_చేయడం > తనిఖీ_చేసే / తనిఖీ_చేస్తారు / తనిఖీ_చేయండి @action-as-noun-with(-డం)
    naming-an-action.4:
      say: S యూనివర్సిటీతో=university+with మా=our భాగస్వామ్యం=collaboration | O [ ఒక=INDEFINITE ] కొత్త=new జాతి=species ఆవిష్కరణకు=discovery+to@action-as-noun-with(ఆవిష్కరణ) | V దారితీసింది=lead-to+PAST .
      also: O S V
      not: ఆవిష్కరణకు > ఆవిష్కరణను / ఆవిష్కరణలో / ఆవిష్కరణ @verb-takes-case(దారితీయడం,DATIVE)
    naming-an-action.5:
      say: M ఫెర్రీ=ferry సర్వీసు=service-transport నిలిపివేతతో=suspension+with@action-as-noun-with(నిలిపివేత) | E పలు=a-few:పలు గ్రామాలకు=village+PLURAL+DATIVE | S రాకపోకలు=come+go>isolated | Mb పూర్తిగా=completely | V నిలిచిపోయాయి=stop:నిలిచిపోవడం+PAST>leave-in-state .
      also: (M E) (S Mb) V
    formal-links.1:
      say: M నిర్మాణపరమైన=structural నష్టం=damage దృష్ట్యా=in-view-of@formal-link-with(దృష్ట్యా) | S గ్రంథాలయం=library | T నిరవధికంగా=indefinitely | V మూసి=closed ఉంటుంది=stay>remain .
      also: (M S T) V
      not: నష్టం దృష్ట్యా > దృష్ట్యా నష్టం @word-after-noun(దృష్ట్యా) / నష్టానికి దృష్ట్యా / నష్టంలో దృష్ట్యా @postposition-takes-case(దృష్ట్యా,OBLIQUE)
    formal-links.2:
      say: S2 మీరు=you:మీరు+POLITE | T2 గత=last-previous వారం=week | V2 పంపిన=send+ATTRIBUTIVE | M ఇన్వాయిస్‌కు=invoice+DATIVE సంబంధించి=with-regard-to@formal-link-with(సంబంధించి) | S [ నేను=i ] | V రాస్తున్నాను=write .
      clauses: 2=in-M
      also: ((S2 T2)-V2-M S) V
      not: ఇన్వాయిస్‌కు > ఇన్వాయిస్‌ను / ఇన్వాయిస్‌లో / ఇన్వాయిస్‌గా @postposition-takes-case(సంబంధించి,DATIVE)
    formal-links.3:
      say: M సాంకేతిక=technical లోపం=malfunction కారణంగా=owing-to@formal-link-with(కారణంగా) | S [ మేము=we+EXCLUSIVE ] | O మీ=your:మీ అపాయింట్‌మెంట్=appointment | V వాయిదా_వేయాల్సి=postpone+must వచ్చింది=AUXILIARY+PAST .
      also: (M S O) V
    formal-links.4:
      say: M కొత్త=new నియమాల=rule+PLURAL+OBLIQUE ప్రకారం=in-accordance-with@formal-link-with(ప్రకారం) | S దరఖాస్తుదారులు=applicant+PLURAL అందరూ=all:అందరూ | O ఒకే=same:ఒకే ప్రమాణాలను=criterion+PLURAL+ACCUSATIVE | V అందుకోవాలి=meet-satisfy+must .
      also: (M S O) V
      not: నియమాల ప్రకారం > ప్రకారం నియమాల @word-after-noun(ప్రకారం) / నియమాలతో ప్రకారం / నియమాలను ప్రకారం @postposition-takes-case(ప్రకారం,OBLIQUE)
    formal-links.5:
      say: M ఖర్చు=cost-noun పరంగా=in-terms-of@formal-link-with(పరంగా) | P [ ఈ=this ] రెండు=two ప్రత్యామ్నాయాల=option+PLURAL మధ్య=between | S తేడా=difference | C నామమాత్రమే=negligible+EMPHASIS .
      also: P (M S) C
    story.1:
      say: S2 అడవి=wild మొక్కల=vegetation తొలగింపు=removal | R2 ఊళ్ళోని=town+in తేనెటీగలకు=bee+PLURAL+DATIVE | C2 హానికరమని=detrimental+that-clause | S నీనా=nina నివేదిక=report | V చూపించింది=show+PAST .
      clauses: 2=O
    story.2:
      say: M ఈ=this ఫలితాల=result+PLURAL దృష్ట్యా=in-view-of , | S3 అడవిపూలు=wildflower+PLURAL | V3 ఏపుగా_పెరిగే=flourish+ATTRIBUTIVE | O2 పచ్చికబయలును=meadow+ACCUSATIVE | V2 ఏర్పాటు_చేయాలని=create:ఏర్పాటు_చేయడం+that-clause | V సిఫార్సు_చేస్తున్నాను=recommend:సిఫార్సు_చేయడం+i .
      clauses: 2=O 3=in-O2
    story.3:
      say: M ఆర్థిక=financial పరిమితుల=constraint+PLURAL కారణంగా=owing-to , | R అత్యధిక=most:అత్యధిక తేనెటీగలున్న=bee+with తోటకు=garden+for | O బహుమతి=prize మాత్రమే=only | S పురపాలక_సంఘం=town:పురపాలక_సంఘం | V ప్రకటించగలిగింది=announce+can+PAST>offer+can .
    story.4:
      say: T నలభై=forty తోటల=garden+PLURAL క్రమబద్ధమైన=methodical తనిఖీ=inspection తర్వాత=after | S న్యాయనిర్ణేతలు=judge-contest+PLURAL | O తమ=their:తమ నిర్ణయం=decision | V ప్రకటించారు=announce+PAST .
    story.5:
      say: T2 ఏప్రిల్=april నుంచి=since | O2 గడ్డి=grass కోయడమే=cut+EMPHASIS | V2 మర్చిపోయిన=forget+ATTRIBUTIVE | S ఒమర్=omar | C విజేతగా=winner+as | V నిలిచాడు=finish-rank+PAST>be .
      clauses: 2=in-S
  questions:
    - పురపాలక సంఘం పచ్చికబయలును ఎందుకు ఏర్పాటు చేయలేదు? | డబ్బు లేక. | స్థలం లేక. | నివేదిక మీద నమ్మకం లేక.
    - ఒమర్ ఎందుకు గెలిచాడు? | గడ్డి కోయలేదు. | గులాబీలు నాటాడు. | తేనెటీగలను కొన్నాడు.

careful-claims:
  title: ఆచితూచి చెప్పడం
  patterns:
    tendencies-and-appearances:
      name: ధోరణులను, పైకి కనిపించేదాన్ని చెప్పడం
      shape:
        - S V+తుంటారు
        - S V+తున్నట్టు కనిపిస్తోంది
      notes: tendency-with(-తుంటారు) seeming-with(-అట్టు)
      forms:
        - బాధపడతారు → బాధపడుతుంటారు
        - తగ్గిస్తోంది → తగ్గిస్తున్నట్టు
    partial-denial:
      name: కొంత భాగాన్ని మాత్రమే కాదనడం
      shape:
        - S V+అని కాదు
        - S అంతా C కాదు
      notes: partial-denial-with(అని_కాదు) partial-denial-with(కానక్కర్లేదు) negation-last
  sentences:
    tendencies-and-appearances.1:
      say: S కూర్చుని_చేసే=sedentary ఉద్యోగాల్లో=job+PLURAL+in ఉన్నవారు=be+people | M వెన్నునొప్పితో=back-body+pain+with , | Mb అలసటతో=fatigue+with | V బాధపడుతుంటారు=suffer+tend@tendency-with(-తుంటారు) .
      also: (S (M , Mb / Mb , M)) V
      not: బాధపడుతుంటారు > బాధపడుతుంటాయి / బాధపడుతుంటాడు @verb-agrees / బాధపడుతుంటే @tendency-with(-తుంటారు)
    tendencies-and-appearances.2:
      say: S2 కొత్త=new మందు=medicine | O3 తీవ్రమైన=serious దుష్ప్రభావాలు=side-effect+PLURAL | V3 కలిగించకుండా=cause+without | O2 నొప్పిని=pain+ACCUSATIVE | V2 తగ్గిస్తున్నట్టు=alleviate+as-if@seeming-with(-అట్టు) | V కనిపిస్తోంది=look-seem>seem .
      clauses: 2=C 3=under-2
      also: (S2 O3-V3 O2) V2 V
      not: తగ్గిస్తున్నట్టు > తగ్గించడానికి / తగ్గిస్తున్న / తగ్గించాలి @seeming-with(-అట్టు)
    tendencies-and-appearances.3:
      say: M2 త్వరగా=quickly | V2 నిర్ణయించుకోవాల్సి=decide+must వచ్చినప్పుడు=AUXILIARY+when-link | S [ నేను=i ] | O [ నా=my ] అంతర్వాణినే=intuition+ACCUSATIVE+EMPHASIS | V నమ్ముతుంటాను=trust+tend@tendency-with(-తుంటాను) .
      also: (M2-V2 S O) V
    tendencies-and-appearances.4:
      say: P2 ఈ=this చిత్రంలో=painting+in | P3 పొలాల=field+PLURAL నుంచి=from | V3 తిరిగి_వస్తున్న=return+ATTRIBUTIVE | O2 రైతు=peasant కుటుంబాన్ని=family+ACCUSATIVE | V2 చిత్రించినట్టు=portray+as-if@seeming-with(-అట్టు) | V కనిపిస్తోంది=look-seem>seem .
      clauses: 2=C 3=in-O2
      also: P3 V3 O2 P2 V2 V
      not: చిత్రించినట్టు > చిత్రించడానికి / చిత్రించిన / చిత్రించాలి @seeming-with(-అట్టు)
    tendencies-and-appearances.5:
      say: S2 పాఠాలు=lesson+PLURAL | C2 సుదీర్ఘంగా=long , | C2b విసుగ్గా=monotonous:విసుగు | V2 ఉన్నప్పుడు=be+when-link | S3 విద్యార్థులు=student+PLURAL | V3 పగటికలలు_కనే=daydream+ATTRIBUTIVE | S అవకాశం=likelihood>likely@tendency-with(అవకాశం_ఎక్కువ) | C ఎక్కువ=more .
      clauses: 3=in-S
      also: (S2-(C2 , C2b / C2b , C2)-V2 S3) V3 S C
    partial-denial.1:
      say: S2 ఖరీదైన=expensive సామగ్రి=material | M2 చౌకైన=cheap దాని=it కంటే=than | C2 [ ఎక్కువ=more ] మన్నికగా=durable | V2 ఉండాలని=be+must+that-clause>be+necessarily | V [ ఏమీ=nothing>necessarily ] లేదు=exist+not@partial-denial-with(-ఆలని_ఏమీ_లేదు) .
      clauses: 2=S
      also: M2 S2 C2 V2 V
    partial-denial.2:
      say: S2 [ నేను=i ] | O2 అన్నిటినీ=everything+ACCUSATIVE>cynical | V2 శంకిస్తానని=suspect:శంకించడం+that-clause>cynical | X కాదు=not@partial-denial-with(అని_కాదు) ; | E3 [ నాకు=i+DATIVE ] | S3 నమ్మదగిన=credible ఆధారాలు=evidence+PLURAL | V3 కావాలి=need , | X3@particle-last(అంతే) అంతే=simply:అంతే .
      clauses: 2=S 3=main
      also:
        - (S2 O2) V2 X ; (E3 S3) V3 , X3
        - (S2 O2) V2 X ; (E3 S3) V3 ~X3
      not: శంకిస్తానని కాదు > కాదు శంకిస్తానని @negation-last / శంకించి కాదు / శంకిస్తానని వద్దు @partial-denial-with(అని_కాదు)
    partial-denial.3:
      say: S2 [ ఒక=INDEFINITE ] కంపెనీ=company | M2 చట్టబద్ధంగా=legally | V2 చేయగలిగే=do+can+ATTRIBUTIVE | S ప్రతిదీ=everything:ప్రతిదీ | C నైతికమైనది=ethical | X కాదు=not@partial-denial-with(ప్రతిదీ_…_కాదు) .
      clauses: 2=in-S
      also: M2 S2 V2 S C X
      not: కాదు > లేదు @word-for-this-sense(కాదు,లేదు) / వద్దు @word-for-this-sense(కాదు,వద్దు) / కారు @verb-agrees
    partial-denial.4:
      say: M2 లోపాల=drawback+PLURAL కంటే=than | S2 ప్రయోజనాలే=advantage+PLURAL+EMPHASIS | C2 ఎక్కువని=more+that-clause>outweigh | E మాకు=we+EXCLUSIVE+DATIVE | M పూర్తిగా=entirely@partial-denial-with(పూర్తిగా_…_-లేదు) | V నమ్మకం_కుదరలేదు=convinced+not .
      clauses: 2=S
      also:
        - ((M2 S2)-C2 E) M V
        - (M2 S2) C2 M E V
        - E M V , (M2 S2) C2
    partial-denial.5:
      say: S అత్యంత=most పరిజ్ఞానమున్న=knowledgeable నిపుణులు=expert+PLURAL | T అన్నిసార్లూ=always:అన్నిసార్లూ | C ఉత్తమ=good:ఉత్తమమైన ఉపాధ్యాయులు=teacher+PLURAL | V కానక్కర్లేదు=be+need+not@partial-denial-with(కానక్కర్లేదు) .
      also: T S C V
      not: కానక్కర్లేదు > కానక్కర్లేరు @word-never-changes(కానక్కర్లేదు) / లేదు / వద్దు @partial-denial-with(కానక్కర్లేదు)
    story.1:
      say: S లియో=leo | M బెరుకుగానే=apprehensive | R సారాను=sara+ACCUSATIVE | O తన=his:తన నవల=novel మొదటి=first అధ్యాయం=chapter మీద=on నిర్మొహమాటమైన=candid అభిప్రాయం=opinion | V అడిగాడు=ask-request+PAST .
    story.2:
      say: S2 అధ్యాయం=chapter | V2 బాగాలేదని=good+not+that-clause>bad | X కాదు=not , | L3 కానీ=but | S3 నీ=your కథానాయిక=heroine | M3 మరీ=too>terribly వెటకారంగా=sarcastic | V3 మాట్లాడుతుంటుంది=speak+tend .
      clauses: 2=S 3=main
    story.3:
      say: S అది=that:అది | C లోపమే=flaw+EMPHASIS | V కానక్కర్లేదు=be+necessarily+not , | L2 ఎందుకంటే=because | S2 ఆమె=she | T2 రోజూ=day+every | O2 ప్రాణాలు=life:ప్రాణం+PLURAL కూడా=also | V2 కాపాడుతుంది=save .
    story.4:
      say: S2 సారా=sara | V2 చదవడం=read | V2b కొనసాగించగా=continue+when-link , | E3 కథానాయికకు=heroine+DATIVE | S3 గిటార్=guitar వాయించే=play-music+ATTRIBUTIVE మతిమరుపు=forgetful భర్త=husband | V3 ఉన్నాడని=exist+that-clause>have | V తెలిసింది=know+PAST>discover .
      clauses: 3=S
    story.5:
      say: X ఆలోచించి_చూస్తే=on-reflection , | S ఆమె=she | C అపారమైన=immense ఓపిక=patience , ఎంతో=very:ఎంతో సూక్ష్మదృష్టి_ఉన్న=perceptive మహిళలా=woman+like-similar | V అనిపిస్తోంది=seem .
  questions:
    - సారా మొదట దేన్ని విమర్శించింది? | కథానాయిక వెటకారాన్ని. | నెమ్మదిగా సాగే కథను. | పొడవైన వర్ణనలను.
    - సారా ఎందుకు మనసు మార్చుకుంది? | ఆ పాత్రలో తనను గుర్తించింది. | లియో అధ్యాయాన్ని తిరగరాశాడు. | ఒమర్ పుస్తకాన్ని మెచ్చుకున్నాడు.

negotiating:
  title: సంప్రదింపులు
  patterns:
    setting-terms:
      name: ఒప్పందానికి షరతులు పెట్టడం
      shape:
        - S V+ఆలనే షరతు మీద S V
        - S V+తేనే S V
      notes: provided-with(షరతు_మీద) provided-with(-తేనే)
      forms:
        - పాటించాలి → పాటించాలనే షరతు మీద
        - చెబితే → చెబితేనే
    taking-precautions:
      name: ముందు జాగ్రత్త తీసుకోవడం
      shape:
        - S V+ఏమోనని … V
        - S V+ఆలి , లేకపోతే V
      notes: in-case-with(ఏమో) otherwise-with(లేకపోతే)
  sentences:
    setting-terms.1:
      say: S2 మీరు=you:మీరు+POLITE | O2 నీటి_పైపులు=plumbing | V2 బాగు_చేయాలనే=repair+must+that-clause | L2 షరతు_మీద=on-condition-that@provided-with(షరతు_మీద) | S [ మేము=we+EXCLUSIVE ] | O ఒప్పందంపై=contract+on | V సంతకం_చేస్తాం=sign+FUTURE .
      also: ((S2 O2)-V2-L2 S O) V
      not: బాగు_చేయాలనే > బాగు_చేయాలి / బాగు_చేస్తారు / బాగు_చేసి @modifier-linker(అనే)
    setting-terms.2:
      say: S2 నువ్వు=you | R2 మేనేజర్‌కు=manager+DATIVE | T2 ముందుగా=beforehand | V2 చెబితేనే=tell+provided-that@provided-with(-తేనే) | S [ నేను=i ] | M నీతో=you+with | O షిఫ్టు=shift | V మార్చుకుంటాను=swap+FUTURE .
      also:
        - (S2 R2 T2) V2 (S M O) V
        - S S2 (R2 T2) V2 (M O) V
      not: చెబితేనే > చెప్పడమే / చెబుతూనే / చెప్పే @provided-with(-తేనే)
    setting-terms.3:
      say: O2 భద్రతా=safety నియమాలు=rule+PLURAL | V2 పాటించాలనే=comply+must+that-clause | L2 షరతు_మీద=on-condition-that@provided-with(షరతు_మీద) | S సందర్శకులు=visitor+PLURAL | P ప్రయోగశాలలోకి=laboratory+into | V ప్రవేశించవచ్చు=enter+may-allowed .
      also: (O2-V2-L2 S P) V
    setting-terms.4:
      say: C2 గ్రంథాలయంగా=library+as | V2 మార్చాలనే=change+must+that-clause>become | L2 షరతు_మీద=on-condition-that@provided-with(షరతు_మీద) | S [ ఆమె=she ] | O [ తన=her:తన ] ఇంటిని=house+ACCUSATIVE | R ఊరికి=town+DATIVE | V రాసిచ్చింది=bequeath+PAST .
      also: (C2-V2-L2 S O R) V
    setting-terms.5:
      say: S2 అనుభవమున్న=experienced ఇంజనీర్=engineer | V2 పర్యవేక్షిస్తేనే=oversee+provided-that@provided-with(-తేనే) | S బ్యాంకు=bank | R ప్రాజెక్టుకు=project+DATIVE | V నిధులు_సమకూరుస్తుంది=finance-verb+FUTURE .
      also: (S2-V2 S R) V
      not: పర్యవేక్షిస్తేనే > పర్యవేక్షించడమే / పర్యవేక్షిస్తూనే / పర్యవేక్షించు @provided-with(-తేనే)
    taking-precautions.1:
      say: S2 కాంట్రాక్టర్=contractor | V2 మనసు_మార్చుకుంటాడేమో=change-mind+in-case@in-case-with(ఏమో) , | X [ ఎందుకైనా_మంచిది=in-case:ఎందుకైనా_మంచిది ] | O ఒప్పందం=agreement కాపీ=copy | V ఉంచుకోండి=keep+IMPERATIVE+POLITE .
      also: (S2 V2 , O X V / (X O) V , S2 V2)
    taking-precautions.2:
      say: S [ మనం=we:మనం+INCLUSIVE ] | T ఈరోజే=today+EMPHASIS | O బుకింగ్=booking | V ఖరారు_చేయాలి=confirm:ఖరారు_చేయడం+must ; | L2 లేకపోతే=otherwise@otherwise-with(లేకపోతే) | O2 అడ్వాన్సు=deposit | V2 కోల్పోతాం=forfeit+we+FUTURE .
      clauses: 2=main
      also: ((S T O) V ; L2 O2 V2 / (T O) V ; L2 S O2 V2)
      not: లేకపోతే > లేకుండా / లేని / లేనందుకు @otherwise-with(లేకపోతే)
    taking-precautions.3:
      say: S2 క్లయింట్లు=client+PLURAL | O2 రంగులు=color+PLURAL | V2 పోల్చి_చూడాలనుకుంటారేమోనని=compare+want+in-case@in-case-with(ఏమోనని) | S [ నేను=i ] | O కొన్ని=a-few నమూనాలు=sample+PLURAL | V తెచ్చాను=bring+PAST .
      also:
        - ((S2 O2)-V2 S O) V
        - క్లయింట్లు రంగులు పోల్చి చూడాలనుకుంటారేమోనని నేను నమూనాలు కొన్ని తెచ్చాను.
    taking-precautions.4:
      say: P ఈ=this మార్కెట్లో=market+in | S [ నువ్వు=you ] | V బేరమాడాలి=haggle+must ; | L2 లేకపోతే=otherwise@otherwise-with(లేకపోతే) | O2 రెట్టింపు=twice:రెట్టింపు | V2 చెల్లిస్తావు=pay+you+FUTURE .
      clauses: 2=main
      also: (S P V ; L2 O2 V2 / P V ; L2 S O2 V2)
      not: లేకపోతే > లేకుండా / లేని / లేనందుకు @otherwise-with(లేకపోతే)
    taking-precautions.5:
      say: X [ దయచేసి=please ] | O మీ=your:మీ అవసరాలను=requirement+PLURAL+ACCUSATIVE | M స్పష్టంగా=clearly | V పేర్కొనండి=formulate+IMPERATIVE+POLITE ; | L2 లేకపోతే=otherwise@otherwise-with(లేకపోతే) | T2 మొదటి=outset నుంచే=from+EMPHASIS | S2 అపార్థాలు=misunderstanding+PLURAL | V2 వస్తాయి=come+FUTURE>exist .
      clauses: 2=main
      also: (X O M) V ; L2 (T2 S2) V2
      not: లేకపోతే > లేకుండా / లేని / లేనందుకు @otherwise-with(లేకపోతే)
    story.1:
      say: S మియా=mia | O సిల్వా_గారి=mr-silva+GENITIVE ఖాళీ=empty వర్క్‌షాప్=workshop | V అద్దెకు_తీసుకోవాలని=rent-verb+VOLITIONAL | Vb అనుకుంది=think+PAST>want , | L2 కానీ=but | S3 ధర=price | C3 భరించలేనంత=prohibitive | V3 ఉంటుందేమోనని=be+may+that-clause | V2 భయపడింది=fear-verb+PAST .
      clauses: 2=main 3=O2
    story.2:
      say: M2 ఆయనతో=he:ఆయన+with | V2 బేరమాడాల్సి=haggle+must వస్తుందేమోనని=AUXILIARY+in-case | S ఆమె=she | O ఒక=INDEFINITE పెద్ద=big>elaborate ప్రసంగమే=speech+EMPHASIS | V సిద్ధం_చేసుకుంది=prepare+PAST .
    story.3:
      say: T2 ప్రతి=every ఆదివారం=sunday | M2 నాతో=i+with | O2 టీ=tea | V2 తాగాలనే=drink+must+that-clause | L2 షరతు_మీద=on-condition-that | S మీరు=you:మీరు | O దాన్ని=it+ACCUSATIVE | M ఉచితంగా=for-free | V వాడుకోవచ్చు=use+may-allowed .
    story.4:
      say: S మీరు=you:మీరు | O నన్ను=i+ACCUSATIVE | Ob కేకు=cake | V తేనివ్వాలి=bring+let+must ; | L2 లేకపోతే=otherwise | O2 మీ=your:మీ ప్రతిపాదనను=proposal+ACCUSATIVE>offer-noun | V2 అంగీకరించలేను=accept+can+not+i .
      clauses: 2=main
    story.5:
      say: S2 మియా=mia | T2 ఎప్పుడూ=always>never | V2 ఆలస్యం_చేయని=late+not+ATTRIBUTIVE | S ఒకే_ఒక్క=only-adj కార్యక్రమం=appointment:కార్యక్రమం | C వాళ్ళ=their ఆదివారం=sunday టీ=tea .
      clauses: 2=in-S
  questions:
    - బదులుగా సిల్వా గారు ఏం కోరారు? | ఆదివారాల్లో తోడు. | తోట పనిలో సహాయం. | కొద్దిపాటి అద్దె.
    - మియా దేనికి పట్టుబట్టింది? | కేకు తేవడానికి. | గోడలకు రంగు వేయడానికి. | ఒప్పందం రాసుకోవడానికి.

drama:
  title: నాటకీయత
  patterns:
    instant-succession:
      name: ఒకదాని వెంటనే మరొకటి
      shape: S V+ఓ లేదో , S V
      notes: as-soon-as-with(-ఓ_లేదో) empty-negative(-ఓ_లేదో)
      forms:
        - ఎక్కాం → ఎక్కామో లేదో
        - తెరిచాను → తెరిచానో లేదో
    not-until-then:
      name: ఎంత ఆలస్యంగా జరిగిందో నొక్కి చెప్పడం
      shape:
        - … V+ఆకే S V
        - … V+తే గానీ S V+లేదు
      notes: only-after-with(-ఆకే) only-after-with(-తే_గానీ)
      forms:
        - చెల్లించాక → చెల్లించాకే
        - తర్వాత → తర్వాతే
  sentences:
    instant-succession.1:
      say: S2 [ మేము=we+EXCLUSIVE ] | P2 దోనెలోకి=canoe+into | V2 ఎక్కామో=climb+PAST | L2 లేదో=or+not>no-sooner@as-soon-as-with(-ఓ_లేదో) , | S [ అది=it ] | V మునగడం=sink-verb+VERBAL_NOUN | Vb మొదలుపెట్టింది=begin+PAST .
      also: P2 S2 V2 L2 , S V Vb
      not: ఎక్కామో లేదో > లేదో ఎక్కామో / ఎక్కాం లేదు / ఎక్కామో కాదో @fixed-expression(-ఓ_లేదో)
    instant-succession.2:
      say: S2 తుఫాను=storm | O2 ఊరిని=town+ACCUSATIVE | V2 తాకిందో=touch:తాకడం+PAST>reach | L2 లేదో=or+not>no-sooner@as-soon-as-with(-ఓ_లేదో) , | S లైట్లు=light-lamp+PLURAL | V మిణుకుమిణుకుమనడం=flicker+VERBAL_NOUN | Vb మొదలుపెట్టాయి=begin+PAST .
      also: O2 S2 V2 L2 , S V Vb
    instant-succession.3:
      say: S2 [ నేను=i ] | O2 గేటు=gate | V2 తెరిచానో=open+PAST | L2 లేదో=or+not>hardly@as-soon-as-with(-ఓ_లేదో) , | S [ ఒక=INDEFINITE ] భయంకరమైన=ferocious పెద్దబాతు=goose | O నా=i మీద=on | V దాడి_చేసింది=attack+PAST .
      also:
        - (S2 O2) V2 L2 , (S O) V
        - నేను గేటు తెరిచానో లేదో, భయంకరమైన ఒక పెద్దబాతు నా మీద దాడి చేసింది.
      not: తెరిచానో లేదో > లేదో తెరిచానో / తెరిచాను లేదు / తెరిచానో కాదో @fixed-expression(-ఓ_లేదో)
    instant-succession.4:
      say: S2 [ వాళ్ళు=they ] | O2 షేర్లు=share-stock+PLURAL | V2 కొన్నారో=buy+PAST | L2 లేదో=or+not>no-sooner@as-soon-as-with(-ఓ_లేదో) , | S ధర=price | V కుప్పకూలింది=plummet+PAST .
      also: O2 S2 V2 L2 , S V
      not: కొన్నారో > కొంటారో @tense-matches-time / కొన్నాడో @verb-agrees / కొని @fixed-expression(-ఓ_లేదో)
    instant-succession.5:
      say: S2 టామ్=tom | O2 చేపను=fish+ACCUSATIVE | P2 టేబుల్=table మీద=on | V2 పెట్టాడో=put+PAST | L2 లేదో=or+not>barely@as-soon-as-with(-ఓ_లేదో) , | S పిల్లి=cat | P దాని=it మీదికి=on+to | V దూకింది=pounce+PAST .
      also: (S2 O2 P2) V2 L2 , (S P) V
    not-until-then.1:
      say: O2 [ డబ్బు=money>pay ] | V2 చెల్లించాకే=pay+after+only@only-after-with(-ఆకే) | S3 [ నేను=i ] | C3 ఎంత=how-much>how అమాయకుడినో=naive+FIRST_PERSON+QUESTION | V గ్రహించాను=realize+i+PAST .
      clauses: 3=O
      also:
        - (S3 C3 O2 V2 V / S3 O2 V2 C3 V)
        - O2 V2 V , S3 C3
      not: చెల్లించాకే > చెల్లించడమే / చెల్లించే / చెల్లించిన @only-after-with(-ఆకే)
    not-until-then.2:
      say: S2 పొగమంచు=fog | V2 తొలగితే=clear-disperse+if | L2 గానీ=until:గానీ@only-after-with(-తే_గానీ) | E [ మాకు=we+EXCLUSIVE+DATIVE ] | S కోట=castle ఆకృతి=silhouette | V కనిపించలేదు=appear+not>see+not .
      also: (S2-V2-L2 E S) V
      not: కనిపించలేదు > కనిపించింది / కనిపిస్తుంది / కనిపిస్తోంది @negative-concord(గానీ)
    not-until-then.3:
      say: T సుదీర్ఘమైన=long దర్యాప్తు=investigation తర్వాతే=after+only@only-after-with(తర్వాతే) | S డైరెక్టర్=director | O2 లంచాలు=bribe+PLURAL | V2 తీసుకున్నట్టు=take+that-clause | V ఒప్పుకున్నాడు=admit+PAST .
      clauses: 2=O
      also:
        - (T S O2-V2) V
        - (T S) V , O2 V2
    not-until-then.4:
      say: S2 నేల=soil | M2 తగినంత=enough | V2 వేడెక్కితే=warm+become+if | L2 గానీ=until:గానీ@only-after-with(-తే_గానీ) | S ఈ=this విత్తనాలు=seed+PLURAL | V మొలకెత్తవు=sprout+not .
      also: S S2 M2 V2 L2 V
      not: వేడెక్కితే గానీ > గానీ వేడెక్కితే @linker-last / వేడెక్కే గానీ / వేడెక్కడం గానీ @only-after-with(-తే_గానీ)
    not-until-then.5:
      say: P2 శిఖరం=summit | V2 చేరుకున్నప్పుడే=reach+when-link+only@only-after-with(-అప్పుడే) | E [ మీకు=you-plural+DATIVE ] | S మొత్తం=whole దృశ్యం=panorama | V కనిపిస్తుంది=appear+FUTURE>see .
      also:
        - (P2-V2 E S) V
        - శిఖరం చేరుకున్నప్పుడే మీకు దృశ్యం మొత్తం కనిపిస్తుంది.
    story.1:
      say: S2 లియో=leo | P2 వంతెన=bridge దగ్గరికి=near+to | V2 చేరుకున్నాడో=reach+PAST | L2 లేదో=or+not>no-sooner , | P నదిలో=river+in | S ఒక=INDEFINITE చిన్న=small చేయి=hand | V కనిపించింది=appear+PAST>see .
    story.2:
      say: S అతను=he | M2 అప్రయత్నంగా=instinctively | P2 మంచులాంటి=icy నీళ్ళలోకి=water+into | V2 దూకి=plunge+CONVERB , | M ప్రవాహంతో=current-water+with | Mb హోరాహోరీగా=fiercely | V పోరాడాడు=fight+PAST .
    story.3:
      say: V2 ఈదుకుంటూ=swim+CONVERB వెనక్కి=back వచ్చాకే=come+after+only , | S3 తాను=self>he రక్షించింది=rescue+NOMINALIZER | C3 ఒక=INDEFINITE పెద్ద=large బొమ్మనని=doll+ACCUSATIVE+that-clause | V గమనించాడు=notice+PAST .
      clauses: 3=O
    story.4:
      say: S2 సారా=sara చిన్నారి=small:చిన్నారి కూతురు=daughter | M2 కన్నీళ్ళతో=tear+with | P2 అతని=he వైపు=toward | V2 పరిగెత్తుకుంటూ=run వచ్చే=come+ATTRIBUTIVE | L2 వరకు=until | S పరిస్థితి=situation | C హాస్యాస్పదంగా=ludicrous | V అనిపించింది=seem+PAST .
    story.5:
      say: S తను=she:తను | T రోజంతా=day+all | O ఆ=that బొమ్మ=doll కోసమే=for+EMPHASIS | V వెతుకుతోంది=search+PROGRESSIVE , | L2 కాబట్టి=so:కాబట్టి | T2 ఇప్పుడు=now | S2 నువ్వే=you+EMPHASIS | C2 తన=her:తన హీరోవి=hero-brave+SECOND_PERSON .
      clauses: 2=main
  questions:
    - లియో నదిలోంచి దేన్ని బయటకు తీశాడు? | బొమ్మను. | పాపను. | కుక్కను.
    - దానివల్ల అందరికంటే ఎక్కువ సంతోషించింది ఎవరు? | సారా కూతురు. | టామ్ చెల్లి. | మియా బాస్.

likeness:
  title: పోలికలు
  patterns:
    imagined-likeness:
      name: ఊహతో పోల్చడం
      shape:
        - … V+అట్టు S V
        - S C అన్నట్టు S V
      notes: as-if-with(-అట్టు) as-if-with(అన్నట్టు) clause-before-main
      forms:
        - తెలిసిన → తెలిసినట్టు
        - వెళ్తున్న → వెళ్తున్నట్టు
    drawing-a-parallel:
      name: సారూప్యం చూపడం
      shape:
        - S ఎలా V+ఓ , S అలాగే V
        - S V+అట్టే , S V
      notes: just-as-with(-అట్టే) fixed-pair(ఎలా,అలాగే) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ అతను=he ] | M సహోద్యోగులతో=colleague+PLURAL+with | S2 [ వాళ్ళు=they ] | C2 [ తన=his:తన ] కింది_ఉద్యోగులు=subordinate+PLURAL | L2 అన్నట్టు=as-if@as-if-with(అన్నట్టు) | V మాట్లాడతాడు=talk .
      also:
        - (S M S2-C2-L2) V
        - అతను తన సహోద్యోగులతో వాళ్ళు కింది ఉద్యోగులు అన్నట్టు మాట్లాడతాడు.
    imagined-likeness.2:
      say: S2 జవాబు=answer-noun | T2 మొదటి=beginning నుంచే=from+EMPHASIS | V2 తెలిసినట్టు=know+as-if@as-if-with(-అట్టు) | S [ ఆమె=she ] | M ధీమాగా=smugly | V చిరునవ్వు_నవ్వింది=smile+PAST .
      also: ((S2 T2)-V2 S M) V
      not: తెలిసినట్టు > తెలుసు లాగా / తెలియడం / లాగా తెలుసు @as-if-with(-అట్టు)
    imagined-likeness.3:
      say: S2 నేను=i | O2 [ ఏదో=something ] నొప్పించే=insensitive మాట=word | V2 అన్నట్టు=say:అనడం+as-if@as-if-with(-అట్టు) | O [ నన్ను=i+ACCUSATIVE ] | M ఎందుకు=why | V చూస్తున్నావు=look+you ?
      also:
        - (S2-O2-V2 O M) V
        - నేను నొప్పించే మాట ఏదో అన్నట్టు నన్ను ఎందుకు చూస్తున్నావు?
        - (O M) V , S2 O2 V2
    imagined-likeness.4:
      say: P2 వంటగది=kitchen గుండా=through | S2 రైలు=train | V2 వెళ్తున్నట్టు=go+as-if>pass+as-if@as-if-with(-అట్టు) | S పాత=old వాషింగ్_మెషిన్=washing-machine | V దడదడలాడుతుంది=rumble .
      also: ((P2 S2)-V2 S) V
      not: వెళ్తున్నట్టు > వెళ్తోంది లాగా / వెళ్తూ / లాగా వెళ్తోంది @as-if-with(-అట్టు)
    imagined-likeness.5:
      say: S2 మన=our:మన గ్రహం=planet [ మీది=on ] వనరులు=resource+PLURAL | C2 అనంతం=limitless | L2 అన్నట్టు=as-if@as-if-with(అన్నట్టు) | S [ మనం=we:మనం+INCLUSIVE ] | O నీళ్ళు=water | V వాడుతున్నాం=use .
      also: (S2-C2-L2 S O) V
      not: అనంతం అన్నట్టు > అన్నట్టు అనంతం @linker-last / అనంతం అనడం / అనంతం అనే @as-if-with(అన్నట్టు)
    drawing-a-parallel.1:
      say: E2 పరుగు_క్రీడాకారుడికి=runner+DATIVE | S2 సత్తువ=stamina | M2 ఎలా=how>just-as@fixed-pair(ఎలా,అలాగే) | C2 అవసరమో=necessity+RELATIVE>need , | E రచయితకు=writer+DATIVE | S ఓపిక=patience | M అలాగే=thus | C అవసరం=necessity>need .
      also: (E2 S2 M2 / M2 E2 S2 / E2 M2 S2) C2 , (E S M / M E S / E M S) C
      not: అవసరమో > అవసరమా / అవసరమైన / అవసరాన్ని @fixed-pair(ఎలా,-ఓ)
    drawing-a-parallel.2:
      say: S2 [ ఒక=INDEFINITE ] పాట=song | O2 జ్ఞాపకాలను=memory-recollection+PLURAL+ACCUSATIVE | V2 మేల్కొలిపినట్టే=evoke+just-as@just-as-with(-అట్టే) , | S పరిచితమైన=familiar వాసన=smell-noun కూడా=also>thus | V మేల్కొలపగలదు=evoke+can .
      also: (O2 S2 V2 , S V / S2 V2 , (S O2) V)
    drawing-a-parallel.3:
      say: S2 పరాన్నజీవులు=parasite+PLURAL | O2 చెట్టును=tree+ACCUSATIVE | V2 బలహీనపరిచినట్టే=weaken+just-as@just-as-with(-అట్టే) , | S మోసం=deceit | O స్నేహాన్ని=friendship+ACCUSATIVE | V బలహీనపరుస్తుంది=weaken .
      also: ((S2 O2) V2 , (S O) V / S (S2 O2) V2 O V)
      not: బలహీనపరిచినట్టే > బలహీనపరచడమే / బలహీనపరిచి / బలహీనపరుస్తూ @just-as-with(-అట్టే)
    drawing-a-parallel.4:
      say: S2 నేను=i | P2 [ నా=my ] మునుపటి_అధికారి=predecessor నుంచి=from | V2 నేర్చుకున్నట్టే=learn+just-as@just-as-with(-అట్టే) , | S [ మీరు=you:మీరు+POLITE ] | P నా=i నుంచి=from | V నేర్చుకుంటారు=learn+FUTURE .
      also:
        - (S2 P2) V2 , (S P) V
        - S S2 P2 V2 P V
      not: నేర్చుకున్నట్టే > నేర్చుకోవడమే / నేర్చుకుని / నేర్చుకుంటూ @just-as-with(-అట్టే)
    drawing-a-parallel.5:
      say: S2 మొక్కలు=plant+PLURAL | O2 వెలుతురు=light మీద=on | V2 ఆధారపడినట్టే=rely+just-as@just-as-with(-అట్టే) , | S పిల్లలు=child+PLURAL | M భరోసా=reassurance కోసం=for | O తల్లిదండ్రుల=parent మీద=on | V ఆధారపడతారు=rely .
      also: ((S2 O2) V2 , (S M O) V / S S2 O2 V2 (M O) V)
    story.1:
      say: S టామ్=tom కొత్త=new శిష్యురాలు=apprentice:శిష్యురాలు | S2 ప్రపంచమే=world+EMPHASIS | V2 అంతమైపోయినట్టు=end-verb:అంతమవడం+as-if | O మాడిపోయిన=burn-intransitive సాస్‌ను=sauce+ACCUSATIVE | V తదేకంగా_చూసింది=stare+PAST .
    story.2:
      say: S2 పిల్లవాడు=child | M2 పడుతూ_లేస్తూ=fall+stand-up | O2 నడక=walk-noun>walk | V2 నేర్చుకున్నట్టే=learn+just-as , | S వంటమనిషి=cook-noun | M తప్పుల=mistake+PLURAL ద్వారా=through:ద్వారా | V నేర్చుకుంటాడు=learn .
    story.3:
      say: S అతను=he | O2 పూర్తిగా=completely నల్లబడిన=black+become ఒక=INDEFINITE బాణలిని=frying-pan+ACCUSATIVE | V2 బయటకు_తీసి=take-out+CONVERB , | S3 అదేదో=it+something | C3 విలువైన=precious రత్నం=gem | L3 అన్నట్టు=as-if | V పట్టుకున్నాడు=hold+PAST .
    story.4:
      say: T వంటమనిషిగా=cook-noun+as నా=my మొదటి=first రోజే=day+EMPHASIS | O దీన్ని=this:ఇది+ACCUSATIVE | V మాడ్చేశాను=burn+i+PAST , | S2 అగ్నిమాపక_సిబ్బంది=firefighter | T2 రెండుసార్లు=twice | V2 రావాల్సి=come+must వచ్చింది=AUXILIARY+PAST .
      clauses: 2=main
    story.5:
      say: S ఆమె=she | V3 నవ్వి=laugh+CONVERB | T మళ్ళీ=again | V మొదలుపెట్టింది=begin+PAST , | T2 ఇప్పుడు=now | P2 పొయ్యి=stove పైన=over | S2 రెండు=two నల్ల=black బాణళ్ళు=frying-pan+PLURAL | V2 వేలాడుతున్నాయి=hang .
      clauses: 2=main
  questions:
    - శిష్యురాలు ఎందుకు బాధపడింది? | సాస్ మాడ్చేసింది. | ప్లేటు పగలగొట్టింది. | టామ్ ఆమె మీద అరిచాడు.
    - పాత బాణలిని పాడు చేసింది ఎవరు? | టామ్. | ఒమర్. | నీనా.

degrees:
  title: తారతమ్యాలు
  patterns:
    even-less-likely:
      name: మరింత అసాధ్యమైనదాన్ని కొట్టిపారేయడం
      shape:
        - … సంగతి అటుంచి , O కూడా V+లేడు
        - S+ఏ V+లేడు , ఇక … సంగతి చెప్పేదేముంది
      notes: let-alone-with(అటుంచి) word-after-noun(కూడా)
    correcting-an-impression:
      name: తప్పుడు అభిప్రాయాన్ని సరిదిద్దడం
      shape:
        - S V+లేదు సరికదా , V
        - M కంటే S+ఏ ఎక్కువ
      notes: far-from-with(సరికదా) far-from-with(-కపోగా) not-so-much-with(కంటే)
  sentences:
    even-less-likely.1:
      say: O2 పెద్ద=big>elaborate విందు=dinner:విందు సిద్ధం_చేయడం=prepare+VERBAL_NOUN | V2 అటుంచి=let-alone@let-alone-with(అటుంచి) , | S ఒమర్=omar | O గుడ్డు=egg కూడా=even | M [ సరిగ్గా=correctly>barely ] | V ఉడకబెట్టలేడు=boil+can+not .
      also: (S O2 V2 , (O M) V / O2 V2 , (S O M) V)
    even-less-likely.2:
      say: O2 మొత్తం=whole స్క్రీన్‌ప్లే=screenplay [ సంగతి=matter:సంగతి ] | V2 అటుంచి=let-alone@let-alone-with(అటుంచి) , | O3 సారాంశం=synopsis | V3 చదవడానికి=read+so-that కూడా=even | E [ నాకు=i+DATIVE ] | S సమయం=time | V లేదు=exist+not>have+not .
      also:
        - (O2 V2 , E O3 V3 S V / E O2 V2 , O3 V3 S V)
        - మొత్తం స్క్రీన్‌ప్లే సంగతి అటుంచి, సారాంశం కూడా చదవడానికి నాకు సమయం లేదు.
        - స్క్రీన్‌ప్లే మొత్తం సంగతి అటుంచి, సారాంశం చదవడానికి కూడా నాకు సమయం లేదు.
        - మొత్తం స్క్రీన్‌ప్లే సంగతి అటుంచి, సారాంశం చదవడానికి నాకు సమయం కూడా లేదు.
      not: అటుంచి > అటుంచే / అటుంచడం / ఒంటరిగా @fixed-expression(సంగతి_అటుంచి)
    even-less-likely.3:
      say: O2 తీరంలో=waterfront+in ఇంటి=house సంగతి=matter:సంగతి | V2 అటుంచి=let-alone@let-alone-with(అటుంచి) , | S [ మనం=we:మనం+INCLUSIVE ] | O శివారులో=suburban ఫ్లాట్=apartment కూడా=even | V కొనలేం=buy+can+not>afford+not .
      also: (S O2 V2 , O V / O2 V2 , O S V)
      not: సంగతి అటుంచి > అటుంచి సంగతి / సంగతి అటుంచే / సంగతి ఒంటరిగా @fixed-expression(సంగతి_అటుంచి)
    even-less-likely.4:
      say: S నిపుణుడే=professional-noun+even | M ఇంత=so-degree:ఇంత>such కచ్చితత్వంతో=precision+with | V పనిచేయలేడు=work+can+not , | L2 [ ఇక=then:ఇక ] | S2 ఔత్సాహికుడి=amateur+GENITIVE సంగతి=matter:సంగతి | V2 చెప్పేదేముంది=say+what+exist>let-alone@let-alone-with(ఇక_…_చెప్పేదేముంది) .
      clauses: 2=main
      also: (S M) V , (L2 S2) V2
    even-less-likely.5:
      say: O2 [ తన=his:తన ] క్షమించరాని=inexcusable ప్రవర్తనకు=behavior+for క్షమాపణ_చెప్పడం=apologize+VERBAL_NOUN | V2 అటుంచి=let-alone@let-alone-with(అటుంచి) , | S అతను=he | T ఎప్పుడూ=always>never | O పశ్చాత్తాపం=remorse కూడా=even | V చూపించలేదు=show+not+PAST .
      also:
        - (O2 V2 , (S T O) V / S O2 V2 , (T O) V)
        - క్షమించరాని తన ప్రవర్తనకు క్షమాపణ చెప్పడం అటుంచి, అతను ఎప్పుడూ పశ్చాత్తాపం కూడా చూపించలేదు.
      not: క్షమాపణ_చెప్పడం > క్షమాపణ_చెప్పాడు / క్షమాపణ_చెప్పి / క్షమాపణ_చెప్పే @verb-form-before(అటుంచి,VERBAL_NOUN)
    correcting-an-impression.1:
      say: S గ్రామస్థులు=villager+PLURAL | O2 శత్రుభావం=hostile:శత్రుభావం | V2 చూపించలేదు=show+not>be | L2 సరికదా=far-from@far-from-with(సరికదా) , | O మమ్మల్ని=we+EXCLUSIVE+ACCUSATIVE | M [ తమతో=self+PLURAL+with>share ] | P భోజనానికి=meal+to | V పిలిచారు=invite+PAST .
      also: (S O2-V2-L2) (O M-P) V
      not: చూపించలేదు సరికదా > సరికదా చూపించలేదు @linker-last / చూపించారు సరికదా @negative-concord(సరికదా) / చూపించలేదు దూరంగా @far-from-with(సరికదా)
    correcting-an-impression.2:
      say: E ఈ=this ఉంగరానికి=ring+DATIVE | M ఆర్థిక=financial విలువ=value కంటే=than@not-so-much-with(కంటే) | S భావోద్వేగపరమైన=sentimental విలువే=value+EMPHASIS | C ఎక్కువ=more>much .
      also: M (E S) C
      not: కంటే > నుంచి / వరకు / ఎంత @not-so-much-with(కంటే)
    correcting-an-impression.3:
      say: S ఈ=this కార్యాలయపరమైన=bureaucratic విధానాలు=procedure+PLURAL | O2 సమయం=time | V2 ఆదా_చేయకపోగా=save-economize+far-from@far-from-with(-కపోగా) , | O మా=our పనిని=work-noun+ACCUSATIVE | M విపరీతంగా=enormously | V జటిలం_చేస్తున్నాయి=complicate .
      also:
        - (S O2-V2) (O M) V
        - కార్యాలయపరమైన ఈ విధానాలు సమయం ఆదా చేయకపోగా, మా పనిని విపరీతంగా జటిలం చేస్తున్నాయి.
    correcting-an-impression.4:
      say: S ఆమె=her విజయానికి=success+DATIVE కారణం=reason>come | M అదృష్టం=luck కంటే=than@not-so-much-with(కంటే) | C నిబద్ధతతో_కూడిన=conscientious కృషే=work-noun:కృషి+EMPHASIS .
      also:
        - M C S
        - ఆమె విజయానికి అదృష్టం కంటే నిబద్ధతతో కూడిన కృషే కారణం.
    correcting-an-impression.5:
      say: S మీ=your:మీ పుస్తకం=book | C2 పైపైన=superficial | V2 సాగదు=go:సాగడం+not>be | L2 సరికదా=far-from@far-from-with(సరికదా) , | M అన్యాయం=injustice గురించి=about | O లోతైన=profound ప్రశ్నలు=question+PLURAL | V లేవనెత్తుతుంది=raise-question .
      also: (S C2-V2-L2) (M O) V
      not: సాగదు సరికదా > సరికదా సాగదు @linker-last / సాగుతుంది సరికదా @negative-concord(సరికదా) / సాగదు దూరంగా @far-from-with(సరికదా)
    story.1:
      say: T మొదటి=first బహిరంగ=public ఉపన్యాసానికి=lecture+DATIVE ముందు=before | O2 నిద్రపోవడం=sleep | V2 అటుంచి=let-alone , | S నీనా=nina | X కనీసం=at-least | V సేదతీరలేకపోయింది=relax+can+not+PAST .
    story.2:
      say: E నాకు=i+DATIVE | M మాట్లాడటం=speak కంటే=than | S ఆ=that విచిత్రమైన=eccentric ప్రొఫెసర్=professor ప్రశ్నలంటేనే=question+PLURAL+TOPIC | C ఎక్కువ=more భయం=fear>afraid .
    story.3:
      say: M ఆమెకు=she+DATIVE కలవరం=dismay కలిగిస్తూ=cause+CONVERB , | S ప్రొఫెసర్=professor | T2 ఉపన్యాసం=lecture జరిగినంతసేపూ=happen+throughout | V2 ముఖం_చిట్లించి=frown+CONVERB , | T తర్వాత=then | O చేయి=hand | V ఎత్తారు=raise:ఎత్తడం+PAST .
    story.4:
      say: S ఆయన=he:ఆయన | O2 ఆమె=her పరిశోధనను=research+ACCUSATIVE | V2 విమర్శించకపోగా=criticize+far-from , | O3 అది=it లోతైనదని=insightful+that-clause | V3 మెచ్చుకుని=praise+CONVERB>call-name , | O కలిసి_పనిచేద్దామని=collaborate+QUOTATIVE | V ప్రతిపాదించారు=offer:ప్రతిపాదించడం+PAST .
    story.5:
      say: S2 ఆయన=he:ఆయన | V2 ముఖం_చిట్లించింది=frown+NOMINALIZER | C కేవలం=only:కేవలం కళ్ళజోడు=glasses రైల్లో=train+in మర్చిపోవడం=forget>leave-behind వల్లే=because:వల్ల+EMPHASIS .
      clauses: 2=S
  questions:
    - ప్రొఫెసర్ ఏం ప్రతిపాదించారు? | నీనాతో కలిసి పనిచేయడం. | ఆమె ఉపన్యాసాన్ని ప్రచురించడం. | ఆమె తప్పులు దిద్దడం.
    - ప్రొఫెసర్ ఎందుకు ముఖం చిట్లించారు? | కళ్ళజోడు లేదు. | సరిగ్గా వినిపించలేదు. | తలనొప్పిగా ఉంది.
