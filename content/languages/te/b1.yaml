people-and-things:
  title: మనుషులు, వస్తువులు
  patterns:
    one-who-does:
      name: చేసే పనిని బట్టి వర్ణించడం
      shape: O V+ఏ S …
      notes: relative-before-noun relative-by-verb-form(-ఏ)
      forms:
        - చేస్తాడు → చేసే
        - వెళ్తుంది → వెళ్ళే
        - ఉంటుంది → ఉండే
    thing-acted-on:
      name: జరిగిన పనిని బట్టి వస్తువును వర్ణించడం
      shape: S V+ఇన O …
      notes: relative-before-noun relative-by-verb-form(-ఇన)
      forms:
        - పంపారు → పంపిన
        - ఇచ్చాడు → ఇచ్చిన
        - కొన్నావు → కొన్న
  sentences:
    one-who-does.1:
      say: O2 పాత=old బైకులు=motorcycle+PLURAL | V2 బాగు_చేసే=repair+ATTRIBUTIVE@relative-by-verb-form(చేసే) | S [ ఒక=INDEFINITE ] మెకానిక్=mechanic | E నాకు=i+DATIVE | V తెలుసు=know-person .
      clauses: 2=in-S
      also:
        - E O2 V2 S V
        - E V , O2 V2 S
      not: బాగు_చేసే > బాగు_చేయడం / బాగు_చేసి / బాగు_చేస్తూ @relative-by-verb-form(చేసే)
    one-who-does.2:
      say: P2 మేడ_మీద=upstairs | V2 ఉండే=live:ఉండటం+ATTRIBUTIVE@relative-by-verb-form(ఉండే) | S మహిళ=woman | C [ ఒక=INDEFINITE ] ఆర్కిటెక్ట్=architect .
      clauses: 2=in-S
      not: ఉండే మహిళ > మహిళ ఉండే @relative-before-noun / ఉంటుంది మహిళ / ఉండటం మహిళ @relative-by-verb-form(ఉండే)
    one-who-does.3:
      say: P2 దీవికి=island+to | V2 వెళ్ళే=go+ATTRIBUTIVE@relative-by-verb-form(వెళ్ళే) | S ఫెర్రీ=ferry | C ఇదేనా=this:ఇది+EMPHASIS+QUESTION ?
      clauses: 2=in-S
      also: C P2 V2 S
      not: వెళ్ళే ఫెర్రీ > ఫెర్రీ వెళ్ళే @relative-before-noun / వెళ్తుంది ఫెర్రీ / వెళ్ళి ఫెర్రీ @relative-by-verb-form(వెళ్ళే)
    one-who-does.4:
      say: E మాకు=we+EXCLUSIVE+DATIVE | O2 రెండు=two భాషలు=language+PLURAL | M2 అనర్గళంగా=fluently | V2 మాట్లాడే=speak+ATTRIBUTIVE@relative-by-verb-form(మాట్లాడే) | S వాలంటీర్లు=volunteer+PLURAL | V కావాలి=need .
      clauses: 2=in-S
      also: (E (O2 M2)-V2-S) V
    one-who-does.5:
      say: E మా=our>my పొరుగువారికి=neighbor+DATIVE | T2 రాత్రంతా=night+all | V2 మొరిగే=bark+ATTRIBUTIVE@relative-by-verb-form(మొరిగే) | S [ ఒక=INDEFINITE ] కుక్కపిల్ల=puppy | V ఉంది=exist>have .
      clauses: 2=in-S
      also: T2 V2 S E V
    thing-acted-on.1:
      say: S2 టామ్=tom | V2 బేక్_చేసిన=bake+PAST+ATTRIBUTIVE@relative-by-verb-form(చేసిన) | S పై=pie | C [ చాలా=very ] రుచిగా=delicious | V ఉంది=be .
      clauses: 2=in-S
    thing-acted-on.2:
      say: S2 మీరు=you:మీరు+POLITE | V2 పంపిన=send+PAST+ATTRIBUTIVE@relative-by-verb-form(పంపిన) | O డాక్యుమెంట్=document | S [ నేను=i ] | V తెరవలేకపోతున్నాను=open+can+not .
      clauses: 2=in-O
      also: S S2 V2 O V
      not: పంపిన డాక్యుమెంట్ > డాక్యుమెంట్ పంపిన @relative-before-noun / పంపి డాక్యుమెంట్ / పంపడం డాక్యుమెంట్ @relative-by-verb-form(పంపిన)
    thing-acted-on.3:
      say: S2 ఒమర్=omar | R2 [ తనకు=self+DATIVE>she ] | V2 ఇచ్చిన=give+PAST+ATTRIBUTIVE@relative-by-verb-form(ఇచ్చిన) | O హారాన్ని=necklace+ACCUSATIVE | S సారా=sara | V వేసుకుంది=wear .
      clauses: 2=in-O
      also: (S (S2 R2)-V2-O) V
      not: ఇచ్చిన > ఇచ్చాడు / ఇచ్చి / ఇవ్వడం @relative-by-verb-form(ఇచ్చిన)
    thing-acted-on.4:
      say: S2 మనం=we:మనం+INCLUSIVE | V2 నియమించిన=hire+PAST+ATTRIBUTIVE@relative-by-verb-form(నియమించిన) | S అకౌంటెంట్=accountant | C చాలా=very నమ్మకస్తుడు=reliable:నమ్మకస్తుడు .
      clauses: 2=in-S
    thing-acted-on.5:
      say: S2 నువ్వు=you | V2 కొన్న=buy+PAST+ATTRIBUTIVE@relative-by-verb-form(కొన్న) | S జ్ఞాపికలు=souvenir+PLURAL | P ఎక్కడ=where | V [ ఉన్నాయి=be ] ?
      clauses: 2=in-S
      also: P V S2 V2 S
      not: కొన్న జ్ఞాపికలు > జ్ఞాపికలు కొన్న @relative-before-noun / కొని జ్ఞాపికలు / కొనడం జ్ఞాపికలు @relative-by-verb-form(కొన్న)
    story.1:
      say: E మియాకు=mia+DATIVE | S2 తాను=self>she | T2 గత=last-previous చలికాలంలో=winter+in | V2 అల్లిన=knit+ATTRIBUTIVE | S చేతితొడుగులు=glove+PLURAL | V దొరకడం_లేదు=find:దొరకడం+not .
      clauses: 2=in-S
    story.2:
      say: S ఆమె=she | O2 అన్నీ=all>everything | V2 గమనించే=notice+ATTRIBUTIVE | O పక్కింటి=next-to+house>neighbor సిల్వా_గారిని=mr-silva+ACCUSATIVE | V అడిగింది=ask+PAST .
      clauses: 2=in-O
    story.3:
      say: O2 మెత్తని=soft , వెచ్చని=warm వస్తువులను=thing+PLURAL+ACCUSATIVE | V2 దొంగిలించే=steal+ATTRIBUTIVE | S ఒక=INDEFINITE దొంగ=thief | E నాకు=i+DATIVE | V తెలుసు=know-person .
      clauses: 2=in-S
    story.4:
      say: P ఆయన=his:ఆయన సెల్లార్‌లో=basement+in | S మూడు=three బుల్లి=tiny పిల్లిపిల్లలు=kitten+PLURAL | Pb ఆ=that చేతితొడుగుల=glove+PLURAL మీద=on | V నిద్రపోతున్నాయి=sleep+PROGRESSIVE .
    story.5:
      say: S మియా=mia | O2 వాటి=their:వాటి తల్లిని=mother:తల్లి+ACCUSATIVE | V2 క్షమించి=forgive+CONVERB , | R దానికి=it+DATIVE>she | O ఒక=INDEFINITE స్కార్ఫ్=scarf కూడా=also | V తెచ్చింది=bring+PAST .
  questions:
    - చేతితొడుగులు ఎక్కడ ఉన్నాయి? | సెల్లార్‌లో. | తోటలో. | మంచం కింద.
    - తల్లి పిల్లికి మియా ఏం తెచ్చింది? | స్కార్ఫ్. | పాలు. | దిండు.

arrangements:
  title: ఏర్పాట్లు
  patterns:
    real-condition:
      name: షరతు నెరవేరితే ఏం జరుగుతుందో చెప్పడం
      shape: … V+తే S V
      notes: condition-with(-తే) converb-before-main
      forms:
        - పడటం → పడితే
        - రావడం → వస్తే
        - చేసుకోవడం → చేసుకుంటే
        - సరిపోవడం → సరిపోకపోతే
    exception-or-requirement:
      name: ఒకే మినహాయింపును లేదా షరతును చెప్పడం
      shape:
        - … V+తే తప్ప S V
        - … V+తే చాలు S V
      notes: unless-with(తప్ప) provided-with(-తే_చాలు) as-long-as-with(-అంత_వరకు)
  sentences:
    real-condition.1:
      say: T2 రేపు=tomorrow | S2 వర్షం=rain>rain-verb | V2 పడితే=fall+if>rain-verb+if@condition-with(-తే) | S [ మనం=we:మనం+INCLUSIVE ] | O పిక్నిక్=picnic | V రద్దు_చేద్దాం=cancel+VOLITIONAL .
      also:
        - (S (T2 S2)-V2 O) V
        - S2 V2 (T2 S O) V
      not: పడితే > పడి / పడటం / పడుతూ @condition-with(-తే)
    real-condition.2:
      say: S2 [ మీరు=you:మీరు+POLITE ] | T2 ఈరోజు=today | V2 నమోదు_చేసుకుంటే=register+if@condition-with(-టే) | E [ మీకు=you:మీరు+DATIVE ] | S తగ్గింపు=discount | V లభిస్తుంది=get:లభించడం+FUTURE .
      also:
        - (S2 T2) V2 (E S) V
        - E T2 V2 S V
    real-condition.3:
      say: S2 నొప్పి=pain | V2 ఎక్కువైతే=more+become+if@condition-with(-తే) | T వెంటనే=immediately | R [ నాకు=i+DATIVE ] | V ఫోన్_చేయండి=call+IMPERATIVE+POLITE .
      also: S2 V2 R T V
      not: ఎక్కువైతే > ఎక్కువై / ఎక్కువవడం / ఎక్కువవుతూ @condition-with(-తే)
    real-condition.4:
      say: E2 లియోకు=leo+DATIVE | S2 వీసా=visa | V2 వస్తే=come+if>get+if@condition-with(-తే) | S [ అతను=he ] | M [ విమానంలో=plane+in>fly ] | P భారతదేశానికి=india+to | V వెళ్తాడు=go+FUTURE>fly .
      also: (E2 S2) V2 (S M P) V
      not: వస్తే > రావడం / వస్తూ / రాతే @form-of-word(రావడం,వస్తే)
    real-condition.5:
      say: S2 చెప్పులు=sandal+PLURAL | V2 సరిపోకపోతే=fit+not+if@condition-with(-కపోతే) | E [ నాకు=i+DATIVE ] | S రీఫండ్=refund | V వస్తుందా=come+QUESTION>get ?
      also: (S2 V2 S E V / E S2 V2 S V)
    exception-or-requirement.1:
      say: C2 అత్యవసరం=urgent | V2 అయితే=become+if>be | L2 తప్ప=unless@unless-with(తప్ప) | S [ నేను=i ] | R [ నీకు=you+DATIVE ] | V ఫోన్_చేయను=call+not .
      also: (C2-V2-L2 S R) V
      not: అయితే తప్ప > తప్ప అయితే @linker-last / అవుతుంది తప్ప / అయ్యే తప్ప @verb-form-before(తప్ప,CONDITIONAL)
    exception-or-requirement.2:
      say: M2 జాగ్రత్తగా=carefully | V2 నడిపినంత=drive+as-long-as | L2 వరకు=until>as-long-as@as-long-as-with(-అంత_వరకు) | S [ నువ్వు=you ] | O నా=my వ్యాను=van | V వాడుకోవచ్చు=use+may-allowed>borrow+may-allowed .
      also: (M2-V2-L2 S O) V
    exception-or-requirement.3:
      say: S2 రిజర్వేషన్=reservation | V2 ఉంటే=exist+if>have | L2 తప్ప=unless@unless-with(తప్ప) | E [ మనకు=we:మనం+INCLUSIVE+DATIVE ] | S టేబుల్=table | V దొరకదు=get:దొరకడం+not .
      also: (S2-V2-L2 E S) V
      not: ఉంటే తప్ప > తప్ప ఉంటే @linker-last / ఉండి తప్ప / ఉండే తప్ప @verb-form-before(తప్ప,CONDITIONAL)
    exception-or-requirement.4:
      say: C2 శుభ్రంగా=clean | V2 ఉంటే=be+if | L2 చాలు=enough:చాలు>as-long-as@provided-with(-తే_చాలు) , | S ఏ=which>any హాస్టల్=hostel అయినా=any+PART | V పర్వాలేదు=fine-acceptable .
      also:
        - (S V , C2 V2 L2 / S C2 V2 L2 , V)
        - (C2 V2 , S V / S V , C2 V2 / S C2 V2 V) ~L2
        - S C2 V2 L2 ~V
    exception-or-requirement.5:
      say: S2 తుఫాను=storm | V2 వస్తే=come+if>exist | L2 తప్ప=unless@unless-with(తప్ప) , | S ఆర్కెస్ట్రా=orchestra | P ఆరుబయటే=outdoors+EMPHASIS | V వాయిస్తుంది=play-music+FUTURE .
      also: (S2 V2 L2 , P S V / S S2 V2 L2 P V)
      not: వస్తే తప్ప > తప్ప వస్తే @linker-last / వచ్చి తప్ప / వచ్చే తప్ప @verb-form-before(తప్ప,CONDITIONAL)
    story.1:
      say: S2 నువ్వు=you | T2 శనివారం=saturday | V2 పాపను_చూసుకుంటే=babysit+if , | S నేను=i | R నీకు=you+DATIVE | O భోజనం=meal>dinner | V వండిపెడతాను=cook+APPLICATIVE .
    story.2:
      say: S2 అతని=his ఘోరమైన=horrible క్యాబేజీ=cabbage సూప్=soup | T2 ఇంకా=still | V2 గుర్తుంది=remember:గుర్తుండటం | L2 కాబట్టి=because:కాబట్టి | S నీనా=nina | V తటపటాయించింది=hesitate+PAST .
    story.3:
      say: S2 నువ్వు=you | V2 సహాయం_చేస్తే=help+if | L2 తప్ప=unless | S నేనూ=i+and సారా=sara | P జాజ్=jazz కచేరీకి=concert+to | V వెళ్ళలేం=go+can+not>miss-event .
    story.4:
      say: S2 నువ్వు=you | O2 వండనని=cook+not+QUOTATIVE | V2 మాట_ఇస్తే=promise+if | L2 చాలు=enough:చాలు>as-long-as , | S నేను=i | V వస్తాను=come+FUTURE !
    story.5:
      say: T శనివారం=saturday | S ఒమర్=omar | O పిజ్జా=pizza | V ఆర్డర్_చేశాడు=order+PAST , | S2 అతని=his కూతురు=daughter | R2 నీనాకు=nina+DATIVE | M2 ఆప్యాయంగా=warmly | V2 కృతజ్ఞతలు_చెప్పింది=thank+PAST .
      clauses: 2=main
  questions:
    - ఒమర్, సారా ఎక్కడికి వెళ్ళాలనుకున్నారు? | కచేరీకి. | పెళ్ళికి. | రెస్టారెంట్‌కు.
    - ఒమర్ ఏమని మాట ఇవ్వాలి? | వండనని. | ఆలస్యం చేయనని. | పాడనని.

what-happened:
  title: ఏం జరిగింది
  patterns:
    background-and-event:
      name: ఒకటి జరిగినప్పుడు ఏం జరుగుతూ ఉందో చెప్పడం
      shape:
        - S O V+తుండగా S V
        - S O V+తున్నప్పుడు S V
      notes: when-with(-తుండగా) converb-before-main
      forms:
        - చేయడం → చేస్తుండగా
        - ఆడటం → ఆడుతున్నప్పుడు
    before-after-doing:
      name: ఒక పనికి ముందు లేదా తర్వాత మరొకటి
      shape:
        - O V+ఏ ముందు S V
        - O V+ఇన తర్వాత S V
      notes: before-with(ముందు) after-with(తర్వాత) clause-before-main
      forms:
        - చేయడం → చేసే ముందు
        - చేయడం → చేసిన తర్వాత
  sentences:
    background-and-event.1:
      say: S2 [ నేను=i ] | O2 చొక్కా=shirt | V2 ఇస్త్రీ_చేస్తుండగా=iron-verb+while@background-and-event(చేస్తుండగా,మోగింది) | S ఫోన్=phone | V మోగింది=ring-verb+PAST .
      also: ((S2 O2)-V2 S) V
      not: ఇస్త్రీ_చేస్తుండగా > ఇస్త్రీ_చేస్తూ / ఇస్త్రీ_చేసి / ఇస్త్రీ_చేయడం @when-with(-తుండగా)
    background-and-event.2:
      say: O2 టెన్నిస్=tennis | V2 ఆడుతున్నప్పుడు=play+while@when-with(-తున్నప్పుడు) | E నీనా=nina మణికట్టుకు=wrist+DATIVE | V దెబ్బ_తగిలింది=hurt-injure:దెబ్బ_తగలడం+PAST .
      also:
        - E O2 V2 V
        - నీనా టెన్నిస్ ఆడుతున్నప్పుడు మణికట్టుకు దెబ్బ తగిలింది.
    background-and-event.3:
      say: S2 [ మేము=we+EXCLUSIVE ] | O2 వంతెన=bridge | V2 దాటుతుండగా=cross+while@background-and-event(దాటుతుండగా,ఆగిపోయింది) | S ఇంజిన్=engine | V ఆగిపోయింది=stop+PAST .
      also: ((S2 O2)-V2 S) V
      not: దాటుతుండగా > దాటుతూ / దాటడం / దాటాలి @when-with(-తుండగా)
    background-and-event.4:
      say: S2 అందరూ=everyone | V2 నిద్రపోతుండగా=sleep+while@when-with(-తుండగా) | S [ ఒక=INDEFINITE ] దొంగ=burglar | P ఇంట్లోకి=house+into | V చొరబడ్డాడు=enter:చొరబడటం+PAST .
      also: (S2-V2 S P) V
      not: నిద్రపోతుండగా > నిద్రపోతూ / నిద్రపోయి / నిద్రపోవడం @when-with(-తుండగా)
    background-and-event.5:
      say: S2 పేలుడు=explosion | V2 వినిపించినప్పుడు=hear+when-link@when-with(-అప్పుడు) | S [ మీరు=you:మీరు+POLITE ] | O ఏం=what:ఏం | V చేస్తున్నారు=do+PROGRESSIVE@time-from-context ?
      also: S S2 V2 O V
    before-after-doing.1:
      say: O2 గాయాన్ని=wound+ACCUSATIVE | V2 ముట్టుకునే=touch+ATTRIBUTIVE | L2 ముందు=before@before-with(ముందు) | O చేతులు=hand+PLURAL | V కడుక్కో=wash+REFLEXIVE+IMPERATIVE .
      also: O O2 V2 L2 V
      not: ముట్టుకునే ముందు > ముందు ముట్టుకునే @linker-last / ముట్టుకున్న ముందు @form-of-word(ముట్టుకోవడం,ముట్టుకునే) / ముట్టుకుంటావు ముందు @verb-form-before(ముందు,ATTRIBUTIVE)
    before-after-doing.2:
      say: O2 సూట్‌కేసు=suitcase | V2 ఖాళీ_చేసిన=unpack+PAST+ATTRIBUTIVE | L2 తర్వాత=after@after-with(తర్వాత) | S మియా=mia | O [ ఒక=INDEFINITE ] చిన్న=short కునుకు=nap | V తీసింది=take:తీయడం+PAST .
      also: S O2 V2 L2 O V
    before-after-doing.3:
      say: P2 చేపలు_పట్టడానికి=fish-verb+to | V2 వెళ్ళే=go+ATTRIBUTIVE | L2 ముందు=before@before-with(ముందు) | S [ నేను=i ] | T ఎప్పుడూ=always | O వాతావరణ_సూచన=forecast | V చూస్తాను=look>check .
      also: (P2-V2-L2 S T O) V
      not: వెళ్ళే ముందు > ముందు వెళ్ళే @linker-last / వెళ్ళిన ముందు @form-of-word(వెళ్ళడం,వెళ్ళే) / వెళ్ళడం ముందు @verb-form-before(ముందు,ATTRIBUTIVE)
    before-after-doing.4:
      say: S2 వెన్న=butter | V2 కరిగిన=melt+PAST+ATTRIBUTIVE | L2 తర్వాత=after@after-with(తర్వాత) | O మిగతా=other:మిగతా పదార్థాలు=ingredient+PLURAL | V కలుపు=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: కరిగిన తర్వాత > తర్వాత కరిగిన @linker-last / కరిగే తర్వాత @form-of-word(కరగడం,కరిగిన) / కరుగుతూ తర్వాత @verb-form-before(తర్వాత,ATTRIBUTIVE)
    before-after-doing.5:
      say: V2 సంతకం_చేసే=sign+ATTRIBUTIVE | L2 ముందు=before@before-with(ముందు) | S [ వాళ్ళు=they ] | O ఒప్పందం=agreement గురించి=about | V చర్చించారు=discuss+PAST .
      also: (V2-L2 S O) V
    story.1:
      say: S లియో=leo | M2 మియాతో=mia+with | P2 విమానాశ్రయంలో=airport+in | V2 ఎదురుచూస్తుండగా=wait+while | O ఒక=INDEFINITE సమస్యను=problem+ACCUSATIVE | V గమనించాడు=notice+PAST .
    story.2:
      say: P2 ఇంటి=home నుంచి=from | V2 బయలుదేరే=leave+ATTRIBUTIVE | L2 ముందు=before | O పాస్‌పోర్ట్=passport | P భద్రమైన=safe:భద్రమైన చోట=place+in | V పెట్టాను=put+i+PAST , | L3 కానీ=but | P3 ఎక్కడ=where ?
      clauses: 3=main
    story.3:
      say: O2 అతని=his సామాను=luggage అంతా=all:అంతా | V2 గాలించిన=search-through+ATTRIBUTIVE | L2 తర్వాత=after | S మియా=mia | V3 నిట్టూర్చి=sigh+CONVERB | V కూర్చుంది=sit-down+PAST .
    story.4:
      say: S2 లియో=leo | R2 టాక్సీ=taxi కోసం=for | V2 ఫోన్_చేస్తుండగా=call+while | S ఆమె=she | M హఠాత్తుగా=suddenly | V కిసుక్కున_నవ్వింది=giggle+PAST .
    story.5:
      say: S నువ్వు=you | P రెండో=second>other చేతిలో=hand+in | O ఏం=what:ఏం | V పట్టుకున్నావు=hold ?
  questions:
    - పాస్‌పోర్ట్ ఎక్కడ ఉంది? | లియో చేతిలో. | లియో సామానులో. | లియో ఇంట్లో.
    - మియా నవ్వినప్పుడు లియో ఏం చేస్తున్నాడు? | టాక్సీ కోసం ఫోన్ చేస్తున్నాడు. | టికెట్ కొంటున్నాడు. | సూట్‌కేసు తెరుస్తున్నాడు.

goals:
  title: లక్ష్యాలు
  patterns:
    own-purpose:
      name: ఎందుకోసం చేస్తున్నారో చెప్పడం
      shape: S O V+డానికి … V
      notes: purpose-with(-డానికి) clause-before-main
      forms:
        - తెరవడం → తెరవడానికి
        - చూడటం → చూడటానికి
    purpose-for-others:
      name: ఇతరుల కోసం ఏదైనా చేయడం
      shape:
        - S V+ఏలా … V
        - S V+కుండా … V
      notes: purpose-for-other-with(-ఏలా) purpose-for-other-with(-కుండా) clause-before-main
      forms:
        - అర్థం కావడం → అర్థమయ్యేలా
        - పడిపోవడం → పడిపోకుండా
        - నిద్రపోవడం → నిద్రపోవడానికి వీలుగా
  sentences:
    own-purpose.1:
      say: S టామ్=tom | O2 రెస్టారెంట్=restaurant | V2 తెరవడానికి=open+so-that@purpose-with(-డానికి) | O డబ్బు=money | V కూడబెడుతున్నాడు=save-money+PROGRESSIVE .
      also: (S O2-V2 O) V
      not: తెరవడానికి > తెరవడం / తెరవడాన్ని / తెరువు @purpose-with(-డానికి)
    own-purpose.2:
      say: O2 ఒత్తిడి=stress | V2 తగ్గించుకోవడానికి=reduce+REFLEXIVE+so-that@purpose-with(-డానికి) | S [ నేను=i ] | O యోగా=yoga | V చేస్తాను=do .
      also: (O2-V2 S O) V
    own-purpose.3:
      say: O2 స్కాలర్‌షిప్=scholarship | V2 పొందడం=get+VERBAL_NOUN | L2 కోసం=so-that@purpose-with(కోసం) | S నీనా=nina | M కష్టపడి=hard-adv | V చదువుతోంది=study+PROGRESSIVE .
      also:
        - S O2 V2 L2 M V
        - (S O2-L2) M V ~V2
      not: పొందడం కోసం > కోసం పొందడం @linker-last / పొందుతుంది కోసం / పొంది కోసం @verb-form-before(కోసం,VERBAL_NOUN)
    own-purpose.4:
      say: O2 సూర్యోదయం=sunrise | V2 చూడటానికి=watch+so-that@purpose-with(-టానికి) | S [ మేము=we+EXCLUSIVE ] | O కొండ=hill | V ఎక్కాం=climb+PAST .
      also: (O2-V2 S O) V
      not: చూడటానికి > చూడటం / చూడటాన్ని / చూడటంలో @purpose-with(-టానికి)
    own-purpose.5:
      say: O2 చెల్లింపును=payment+ACCUSATIVE | V2 నిర్ధారించడానికి=confirm+so-that@purpose-with(-డానికి) | O ఆకుపచ్చ=green బటన్=button | V నొక్కండి=press+IMPERATIVE+POLITE .
      also: O O2 V2 V
    purpose-for-others.1:
      say: S2 నేను=i | O2 అంతా=everything | V2 అనువదించగలిగేలా=translate+can+so-that@purpose-for-other-with(-ఏలా) | M నెమ్మదిగా=slowly | V మాట్లాడండి=speak+IMPERATIVE+POLITE .
      also:
        - ((S2 O2)-V2 M) V
        - M V , S2 O2 V2
    purpose-for-others.2:
      say: S2 సారా=sara | V2 నిద్రపోవడానికి=sleep+so-that | L2 [ వీలుగా=possible:వీలు>can@purpose-for-other-with(-డానికి_వీలుగా) ] | S ఒమర్=omar | O కర్టెన్లు=curtain+PLURAL | V మూశాడు=close+PAST .
      also: (S2-V2-L2 S O) V
    purpose-for-others.3:
      say: S2 మీరు=you:మీరు+POLITE | V2 పడిపోకుండా=fall+not+so-that@purpose-for-other-with(-కుండా) | S [ నేను=i ] | O నిచ్చెన=ladder | V పట్టుకుంటాను=hold+FUTURE .
      also:
        - (S2-V2 S O) V
        - S O V , S2 V2
      not: పడిపోకుండా > పడిపోరు కోసం / పడిపోని / పడిపోని కోసం @purpose-for-other-with(-కుండా)
    purpose-for-others.4:
      say: E2 పిల్లలకు=child+PLURAL+DATIVE | V2 వినిపించకుండా=hear+not+so-that@purpose-for-other-with(-కుండా) | S [ మేము=we+EXCLUSIVE ] | V గుసగుసలాడుతున్నాం=whisper+PROGRESSIVE .
      also:
        - S E2 V2 V
        - S V , E2 V2
      not: వినిపించకుండా > వినిపించదు కోసం / వినిపించని / వినిపించని కోసం @purpose-for-other-with(-కుండా)
    purpose-for-others.5:
      say: E2 అందరికీ=everyone+DATIVE | V2 అర్థమయ్యేలా=understand+so-that@purpose-for-other-with(-ఏలా) | S [ ఆవిడ=she:ఆవిడ ] | O [ ఒక=INDEFINITE ] రేఖాచిత్రం=diagram | V గీశారు=draw+PAST+HONORIFIC .
      also: (E2-V2 S O) V
      not: అర్థమయ్యేలా > అర్థమై / అర్థమవడం / అర్థమవుతూ @purpose-for-other-with(-ఏలా)
    story.1:
      say: R2 తన=his:తన కొత్త=new రెస్టారెంట్‌కు=restaurant+for | O2 పరికరాలు=equipment | V2 కొనడానికి=buy+so-that | S టామ్=tom | O వ్యాను=van | V అమ్మేశాడు=sell+PAST .
    story.2:
      say: T మొదటి=first రోజు=day సాయంత్రం=evening | P ఆ=that పేటలో=neighborhood+in | S కరెంటు=electricity | V లేదు=exist+not .
    story.3:
      say: S2 టామ్=tom | V2 వండటానికి=cook+so-that | L2 వీలుగా=possible:వీలు>can | S సిల్వా_గారు=mr-silva | O కొవ్వొత్తులు=candle+PLURAL | V తెచ్చారు=bring+PAST .
    story.4:
      say: S వీధిలో=street+in వెలుగుతున్న=bright ఒకే_ఒక్క=only-adj కిటికీ=window | T కాసేపట్లోనే=soon:కాసేపట్లో | O కుతూహలమున్న=curious జనాన్ని=people+ACCUSATIVE>crowd | V ఆకర్షించింది=attract+PAST .
    story.5:
      say: T మర్నాడు=next:మర్నాడు సాయంత్రం=evening | S టామ్=tom తనే=self+EMPHASIS | O లైట్లు=light-lamp+PLURAL | V ఆర్పేశాడు=turn-off+PAST .
  questions:
    - టామ్ ఏం అమ్మేశాడు? | తన వ్యాను. | తన పొయ్యి. | తన ఫ్లాట్.
    - జనాన్ని రెస్టారెంట్‌కు రప్పించింది ఏమిటి? | కిటికీలోని వెలుగు. | వంటల వాసన. | తక్కువ ధరలు.

passing-it-on:
  title: కబురు చేరవేయడం
  patterns:
    reporting-statements:
      name: ఒకరు అన్నది తిరిగి చెప్పడం
      shape: … V+అని S చెప్పింది
      notes: that-clause-with(అని) reported-tense-stays content-before-verb
      forms:
        - అలసిపోయాను → అలసిపోయానని
        - ఉండదు → ఉండదని
    question-inside:
      name: వాక్యం లోపల ప్రశ్న
      shape:
        - S ఎక్కడ V+ఓ E తెలుసా ?
        - S V+ఓ లేదో V
      notes: indirect-question-with(-ఓ) content-before-verb
      forms:
        - ఉంది → ఉందో
        - వచ్చిందా → వచ్చిందో లేదో
  sentences:
    reporting-statements.1:
      say: S2 [ తాను=self>she ] | M2 [ బాగా=very:బాగా>exhausted ] | V2 అలసిపోయానని=exhausted+FIRST_PERSON+that-clause@that-clause-with(అని) | S సారా=sara | V చెప్పింది=say+PAST .
      clauses: 2=O
      also:
        - (S S2 M2 V2 V / S2 M2 V2 V S)
        - S V , S2 M2 V2
        - తాను బాగా అలసిపోయాను అని సారా చెప్పింది.
        - సారా తాను బాగా అలసిపోయాను అని చెప్పింది.
        - తాను బాగా అలసిపోయాను అని చెప్పింది సారా.
        - సారా చెప్పింది, తాను బాగా అలసిపోయాను అని.
      not: అలసిపోయానని > అని అలసిపోయాను @quotative-after-quote(అని) / అలసిపోవడానికి @that-clause-with(అని) / అలసిపోయాడని @verb-agrees
    reporting-statements.2:
      say: P2 అద్దెలోనే=rent-noun+in+EMPHASIS | S2 కరెంటు=electricity [ బిల్లు=bill ] | V2 కలిసి_ఉంటుందని=include+that-clause@reported-tense-stays | S ఇంటి_యజమాని=landlord | R [ నాకు=i+DATIVE ] | V చెప్పాడు=tell+PAST .
      clauses: 2=O
      also:
        - ((P2 S2)-V2 S R) V
        - S R V , (P2 S2) V2
        - (P2 S2) V2 R V S
    reporting-statements.3:
      say: E2 తనకు=self+DATIVE>she | A2@topic-before-comment వేరుశనగలు=peanut+PLURAL [ అంటే=TOPIC ] | C2 అలర్జీ=allergic | L2 అని=that-clause@that-clause-with(అని) | S నీనా=nina | V అంటోంది=say:అనడం .
      clauses: 2=O
      also:
        - (S (E2 A2) C2 L2 V / (E2 A2) C2 L2 (S V))
        - S V , (E2 A2) C2 L2
      not: అలర్జీ అని > అని అలర్జీ @quotative-after-quote(అని) / అలర్జీ అది / అలర్జీ ఏమిటి @that-clause-with(అని)
    reporting-statements.4:
      say: S2 సాస్=sauce | C2 కారంగా=spicy | V2 ఉండదని=be+not+that-clause@reported-tense-stays | S [ నువ్వు=you ] | R [ నాకు=i+DATIVE ] | V చెప్పావు=tell+PAST !
      clauses: 2=O
      also:
        - (S2-C2-V2 S R) V
        - S R V , S2 C2 V2
        - సాస్ కారంగా ఉండదు అని నువ్వు నాకు చెప్పావు!
        - సాస్ కారంగా ఉండదు అని నాకు నువ్వు చెప్పావు!
        - నువ్వు నాకు సాస్ కారంగా ఉండదు అని చెప్పావు!
        - నువ్వు సాస్ కారంగా ఉండదు అని నాకు చెప్పావు!
        - నువ్వు నాకు చెప్పావు, సాస్ కారంగా ఉండదు అని!
      not: ఉండదని > అని ఉండదు @quotative-after-quote(అని) / ఉండని / ఉండక @that-clause-with(అని)
    reporting-statements.5:
      say: S2 విమానం=flight | V2 ఆలస్యమవుతుందని=late+become+that-clause@reported-tense-stays | S విమానయాన_సంస్థ=airline | V ప్రకటించింది=announce+PAST .
      clauses: 2=O
      also:
        - S S2 V2 V
        - (S V , S2 V2 / S2 V2 V S)
    question-inside.1:
      say: S2 దగ్గర్లోని=near-adj మందుల_షాపు=pharmacy | P2 ఎక్కడ=where | V2 ఉందో=be+QUESTION@indirect-question-with(-ఓ) | E [ మీకు=you:మీరు+DATIVE ] | V తెలుసా=know+QUESTION ?
      clauses: 2=S
      also: (E S2 P2 V2 V / E V , S2 P2 V2)
      not: ఉందో > ఉందా / ఉన్న / ఉండి @indirect-question-with(-ఓ)
    question-inside.2:
      say: S2 డెలివరీ=delivery | C2 ఉచితమా=free-of-charge+QUESTION | L2 అని=QUOTATIVE>whether@indirect-question-with(-ఆ_అని) | S మియా=mia | V అడిగింది=ask+PAST .
      clauses: 2=O
      also:
        - (S S2 C2 L2 V / S2 C2 L2 V S)
        - S V , S2 C2 L2
    question-inside.3:
      say: R2 బీమాకు=insurance+for | M2 ఎంత=how-much | V2 ఖర్చవుతుందో=cost+QUESTION@indirect-question-with(-ఓ) | E [ నాకు=i+DATIVE ] | V గుర్తు_రావడం_లేదు=remember+not .
      clauses: 2=S
      also:
        - E R2 M2 V2 V
        - E V , R2 M2 V2
      not: ఖర్చవుతుందో > ఖర్చవుతుందా / ఖర్చయ్యే / ఖర్చవడం @indirect-question-with(-ఓ)
    question-inside.4:
      say: S2 ప్రయోగం=experiment | M2 ఎందుకు=why | V2 విఫలమైందో=fail+PAST+QUESTION@indirect-question-with(-ఓ) | S ప్రొఫెసర్=professor | V వివరించారు=explain+PAST+HONORIFIC .
      clauses: 2=O
      also:
        - ((S2 M2)-V2 S) V
        - (S V , (S2 M2) V2 / (S2 M2) V2 V S)
    question-inside.5:
      say: S2 నా=my పార్సిల్=package | V2 వచ్చిందో=come+whether>arrive+whether లేదో=not+whether@indirect-question-with(-ఓ_లేదో) | X [ కొంచెం=a-little>please ] | V చూస్తారా=look+you+QUESTION>check ?
      clauses: 2=O
      also:
        - X S2 V2 V
        - X V , S2 V2
      not: వచ్చిందో లేదో > లేదో వచ్చిందో @word-before-word(వచ్చిందో,లేదో) / వచ్చింది లేదు / వచ్చిన లేదో @indirect-question-with(-ఓ_లేదో)
    story.1:
      say: T2 ఈ_రాత్రి=tonight | S2 ఒక=INDEFINITE ప్రసిద్ధ=famous ఆహార=food విమర్శకులు=critic+HONORIFIC | V2 వస్తున్నారని=come+that-clause | S లియో=leo | R టామ్‌కు=tom+DATIVE | V చెప్పాడు=tell+PAST .
      clauses: 2=O
    story.2:
      say: S2 ఆ=that విమర్శకులు=critic+HONORIFIC | C2 ఎవరో=who+QUESTION | E టామ్‌కు=tom+DATIVE | V తెలియదు=know+not , | L3 అందుకే=so | R3 ప్రతి=every అతిథికీ=guest+DATIVE | M3 ఉచితంగా=free-of-charge | O3 స్వీటు=dessert | V3 ఇచ్చాడు=give+PAST>get .
      clauses: 2=S 3=main
    story.3:
      say: T అర్ధరాత్రి=midnight | S లియో=leo | V2 ఫోన్_చేసి=call+CONVERB , | S3 సాయంత్రం=evening | M3 బాగా=well | V3 గడిచిందా=pass:గడవడం+QUESTION>go | L3 అని=QUOTATIVE>whether | V అడిగాడు=ask+PAST .
      clauses: 3=O
    story.4:
      say: S అందరూ=everyone | V చాలా=very సంతోషించారు=delighted+PAST , | L2 కానీ=but | P2 అతిథుల్లో=guest+PLURAL+among | S2 విమర్శకులు=critic+HONORIFIC | C2 ఎవరు=who>which ?
      clauses: 2=main
    story.5:
      say: X క్షమించు=sorry , | S నేను=i | M తేదీల=date+PLURAL విషయంలో=matter+in | V పొరబడ్డాను=confuse-mix-up+PAST , | S2 ఆ=that విమర్శకురాలు=critic:విమర్శకురాలు | T2 రేపు=tomorrow | V2 వస్తున్నారు=come .
      clauses: 2=main
  questions:
    - టామ్ ప్రతి అతిథికీ ఏం ఇచ్చాడు? | స్వీటు. | కాఫీ. | తగ్గింపు.
    - లియో ఎందుకు క్షమాపణ చెప్పాడు? | తేదీ విషయంలో పొరబడ్డాడు. | డబ్బు కట్టడం మర్చిపోయాడు. | టామ్‌ను నిద్ర లేపాడు.

at-work:
  title: ఉద్యోగంలో
  patterns:
    asking-someone-to:
      name: ఒకరిని ఏదైనా చేయమనడం
      shape:
        - S R O V+మని చెప్పారు
        - S R O V+వద్దని చెప్పారు
      notes: ask-someone-with(-మని) negative-command-with(-వద్దు) content-before-verb
      forms:
        - చేయండి → చేయమని
        - తగలవద్దు → తగలవద్దని
    how-long-since:
      name: ఎంతకాలంగా, ఎప్పటి నుంచి
      shape:
        - S T+గా V+తున్నాను
        - S T నుంచి V+తున్నాను
      notes: since-with(నుంచి) duration-with(-గా) present-for-continuing
      forms:
        - మూడు గంటలు → మూడు గంటలుగా
        - మూతపడింది → మూతపడినప్పటి నుంచి
  sentences:
    asking-someone-to.1:
      say: S నోవాక్_గారు=ms-novak | R మియాను=mia+ACCUSATIVE | O2 [ ఒక=INDEFINITE ] ప్రెజెంటేషన్=presentation | V2 సిద్ధం_చేయమని=prepare+QUOTATIVE@ask-someone-with(-మని) | V అడిగారు=ask-request+PAST .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S R V , O2 V2
      not: సిద్ధం_చేయమని > సిద్ధం_చేయడం / సిద్ధం_చేసే / సిద్ధం_చేస్తుంది @ask-someone-with(-మని)
    asking-someone-to.2:
      say: S [ మా=our>my ] బాస్=boss | R [ నాకు=i+DATIVE ] | O2 వెబ్‌సైట్=website | V2 అప్‌డేట్_చేయమని=update+QUOTATIVE@ask-someone-with(-మని) | V చెప్పారు=tell-instruct+PAST .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S R V , O2 V2
      not: అప్‌డేట్_చేయమని > అప్‌డేట్_చేసే / అప్‌డేట్_చేస్తాను / అప్‌డేట్_చేసిన @ask-someone-with(-మని)
    asking-someone-to.3:
      say: S [ మీరు=you:మీరు+POLITE ] | R నన్ను=i+ACCUSATIVE | P2 సమావేశానికి=meeting+to | V2 హాజరు_కమ్మని=attend+QUOTATIVE@ask-someone-with(-మని) | V అంటున్నారా=say:అనడం+QUESTION>want ?
      clauses: 2=O
      also:
        - ((S R P2) V2 V / (R P2) V2 S V)
        - P2 V2 (S R) V
    asking-someone-to.4:
      say: R2 [ తనకు=self+DATIVE>he ] | V2 అడ్డు_తగలవద్దని=interrupt+not+QUOTATIVE@negative-command-with(-వద్దు) | S ఒమర్=omar | R [ తన=his:తన ] విద్యార్థులకు=student+PLURAL+DATIVE | V చెప్పాడు=tell-instruct+PAST .
      clauses: 2=O
      also:
        - (R2-V2 S R) V
        - (S R V , R2 V2 / R2 V2 R V S)
      not: అడ్డు_తగలవద్దని > అడ్డు_తగలని / అడ్డు_తగలరు / అడ్డు_తగలడం @negative-command-with(-వద్దు)
    asking-someone-to.5:
      say: X [ దయచేసి=please ] | O2 సరుకులు=goods | T2 సోమవారం=monday | V2 డెలివరీ_చేయమని=deliver+QUOTATIVE@ask-someone-with(-మని) | R వాళ్ళను=they+ACCUSATIVE | V అడగండి=ask-request+IMPERATIVE+POLITE .
      clauses: 2=O
      also:
        - (X (O2 T2)-V2 R) V
        - X R V , (O2 T2) V2
    how-long-since.1:
      say: S సారా=sara | T ఆరు=six సంవత్సరాలుగా=year+PLURAL+for-duration@duration-with(-గా) | P ఈ=this క్లినిక్‌లో=clinic+in | V పనిచేస్తోంది=work+PROGRESSIVE@present-for-continuing .
      also: (S T P) V
      not: సంవత్సరాలుగా > సంవత్సరాలతో / సంవత్సరాలను / సంవత్సరాల కంటే @duration-with(-గా)
    how-long-since.2:
      say: S [ మీరు=you:మీరు+POLITE ] | T ఎంతకాలంగా=how-long@duration-with(-గా) | C విలేకరిగా=journalist+as | V ఉన్నారు=be ?
      also: (S T C) V
    how-long-since.3:
      say: S [ మేము=we+EXCLUSIVE ] | T మంగళవారం=tuesday నుంచి=since@since-with(నుంచి) | O మీ=your:మీ నిర్ణయం=decision కోసం=for | V ఎదురుచూస్తున్నాం=wait+PROGRESSIVE .
      also: (S T O) V
      not: మంగళవారం నుంచి > నుంచి మంగళవారం @word-after-noun(నుంచి) / మంగళవారంగా / మంగళవారం కంటే @since-with(నుంచి)
    how-long-since.4:
      say: S2 ఫ్యాక్టరీ=factory | V2 మూతపడినప్పటి=close:మూతపడటం+when-link | L2 నుంచి=since@since-with(నుంచి) | S [ అతను=he ] | C నిరుద్యోగిగా=unemployed | V ఉన్నాడు=be .
      also: S S2 V2 L2 C V
      not: మూతపడినప్పటి > మూతపడింది / మూతపడితే / మూతపడి @since-with(-అప్పటి_నుంచి)
    how-long-since.5:
      say: S [ నేను=i ] | T మూడు=three గంటలుగా=hour+PLURAL+for-duration@duration-with(-గా) | O ఈ=this ఫలితాలను=result+PLURAL+ACCUSATIVE | V విశ్లేషిస్తున్నాను=analyze+PROGRESSIVE .
      also: (S T O) V
    story.1:
      say: R2 ఒక=INDEFINITE బేకరీకి=bakery+for | O2 లోగో=logo | V2 రూపొందించమని=design-verb+QUOTATIVE | S నోవాక్_గారు=ms-novak | R మియాను=mia+ACCUSATIVE | V అడిగారు=ask-request+PAST .
      clauses: 2=O
    story.2:
      say: T సోమవారం=monday నుంచి=since | V గీస్తూనే_ఉన్నాను=draw+i+PROGRESSIVE , | S2 ఒక్క=one>every ఆలోచనా=idea+even | V2 పనికిరావడం_లేదు=useless+be !
      clauses: 2=main
    story.3:
      say: S నోవాక్_గారు=ms-novak | O పది=ten బొమ్మలను=drawing+PLURAL+ACCUSATIVE | V తిరస్కరించారు=reject+PAST , | L2 కానీ=but | O2 ఒక=INDEFINITE సాదా=plain గోధుమరంగు=brown వృత్తాన్ని=circle+ACCUSATIVE | V2 తదేకంగా_చూశారు=stare+PAST .
      clauses: 2=main
    story.4:
      say: S2 మీరు=you:మీరు | O2 ఈ=this అద్భుతమైన=magnificent బిస్కెట్‌ను=cookie+ACCUSATIVE | R2 బేకరీ_యజమానికి=baker+DATIVE | V2 పంపాలని=send+QUOTATIVE | V కోరుతున్నాను=want:కోరడం+i .
      clauses: 2=O
    story.5:
      say: S మియా=mia | V2 తల_ఊపి=nod+CONVERB , | O3 ఆ=that మరక=mark | V3 వదిలిన=leave-behind:వదలడం+ATTRIBUTIVE | R కాఫీ=coffee కప్పుకు=cup+DATIVE | M మనసులోనే=mind+in>secretly | V కృతజ్ఞతలు_చెప్పింది=thank+PAST .
      clauses: 3=in-R
  questions:
    - లోగో ఎవరికి కావాలి? | బేకరీ యజమానికి. | డాక్టర్‌కు. | సెలూన్ యజమానికి.
    - గోధుమరంగు వృత్తం దేనివల్ల వచ్చింది? | కాఫీ కప్పు వల్ల. | విరిగిన పెన్ను వల్ల. | చాక్లెట్ బిస్కెట్ వల్ల.

then-and-now:
  title: అప్పుడు, ఇప్పుడు
  patterns:
    past-habits:
      name: పాత అలవాట్ల గురించి చెప్పడం
      shape:
        - S O V+ఏవాడు
        - S O V+ఏవాడు కాదు
      notes: past-habit-with(-ఏవాడు) verb-agrees-gender negation-with(కాదు)
      forms:
        - నేను → చేసేవాడిని, చేసేదాన్ని
        - అతను, ఆమె → చేసేవాడు, చేసేది
        - మేము → చేసేవాళ్ళం
        - మీరు, వాళ్ళు → చేసేవారు
    start-stop-become:
      name: మొదలుపెట్టడం, మానేయడం, మారడం
      shape:
        - S V+డం మొదలుపెట్టింది
        - S V+డం మానేసింది
        - S C+గా మారుతోంది
      notes: start-stop-with(మొదలుపెట్టడం) start-stop-with(మానేయడం) become-with(మారడం)
  sentences:
    past-habits.1:
      say: S [ నేను=i ] | T రోజూ=day+every | O వేణువు=flute | V వాయించేదాన్ని=play-music+HABITUAL+PAST@past-habit-with(-ఏదాన్ని) .
      also: (S T O) V
      not: వాయించేదాన్ని > వాయించేవాడిని @form-matches-speaker / వాయించేది / వాయించేవారు @verb-agrees
    past-habits.2:
      say: S సిల్వా_గారు=mr-silva | M ఓడలకు=ship+PLURAL+for | O ఇంజిన్లు=engine+PLURAL | V రూపొందించేవారు=design-verb+HABITUAL+PAST@past-habit-with(-ఏవారు) .
      also: (S M O) V
    past-habits.3:
      say: S [ మనం=we:మనం+INCLUSIVE ] | P జలపాతం=waterfall దగ్గర=near | V ఈదేవాళ్ళం=swim+HABITUAL+PAST@past-habit-with(-ఏవాళ్ళం) .
      also: P S V
      not: ఈదేవాళ్ళం > ఈదేవాడు / ఈదేది @verb-agrees / ఈదే @past-habit-with(-ఏవాళ్ళం)
    past-habits.4:
      say: S [ మీరు=you:మీరు+POLITE ] | O పోస్టుకార్డులు=postcard+PLURAL | V సేకరించేవారా=collect+HABITUAL+PAST+QUESTION@past-habit-with(-ఏవారు) ?
      also: O S V
      not: సేకరించేవారా > సేకరించేదానివా / సేకరించేదా / సేకరించేవాడా @verb-agrees
    past-habits.5:
      say: S మా=our>my తల్లిదండ్రులు=parent | O తలుపుకు=door+DATIVE | V తాళం_వేసేవారు=lock+HABITUAL+PAST@past-habit-with(-ఏవారు) | X కాదు=not@negation-with(కాదు) .
      also: O S V X
      not: కాదు > లేదు / వద్దు / కూడదు @negation-with(కాదు)
    start-stop-become.1:
      say: S మియా=mia | P జిమ్‌కు=gym+to | V వెళ్ళడం=go+VERBAL_NOUN | Vb మొదలుపెట్టింది=start+PAST@start-stop-with(మొదలుపెట్టడం) .
      also:
        - P V (S Vb)
        - P S V Vb
      not: వెళ్ళడం > వెళ్తుంది / వెళ్ళే / వెళ్ళాలి @verb-form-before(మొదలుపెట్టడం,VERBAL_NOUN)
    start-stop-become.2:
      say: S మీ=your:మీ కూతురు=daughter | T రాత్రిపూట=night+at | V దగ్గడం=cough+VERBAL_NOUN | Vb మానేసిందా=stop-doing+PAST+QUESTION@start-stop-with(మానేయడం) ?
      also: (T S V Vb / T V S Vb)
      not: దగ్గడం > దగ్గుతుంది / దగ్గే / దగ్గాలి @verb-form-before(మానేయడం,VERBAL_NOUN)
    start-stop-become.3:
      say: S నీనా=nina | T డిగ్రీ=graduation తర్వాత=after | C పరిశోధకురాలు=researcher:పరిశోధకురాలు | V అవ్వాలని=become+VOLITIONAL@become-with(అవడం) | Vb అనుకుంటోంది=think>want .
      also: (T S C V Vb / T C V S Vb)
    start-stop-become.4:
      say: O2 గడ్డం=beard | V2 పెంచాలని=raise+want+because | S [ నేను=i ] | V షేవ్_చేసుకోవడం=shave+VERBAL_NOUN | Vb మానేశాను=stop-doing+PAST@start-stop-with(మానేయడం) .
      also:
        - S O2 V2 V Vb
        - S V Vb , O2 V2
    start-stop-become.5:
      say: P ఈ=this ప్రాంతంలో=region+in | S వాతావరణం=climate | C [ మరింత=more:మరింత ] పొడిగా=dry | V మారుతోంది=become:మారడం+PROGRESSIVE@become-with(మారడం) .
      also: S P C V
      not: పొడిగా మారుతోంది > పొడి మారుతోంది / పొడిని మారుతోంది @complement-case(ADVERBIAL) / పొడిగా మారుస్తోంది @transitive-pair(మారడం,మార్చడం)
    story.1:
      say: S సిల్వా_గారు=mr-silva | P ఫౌంటెన్=fountain పక్కన=next-to | M తన=his:తన భార్యతో=wife+with | V డాన్స్_చేసేవారు=dance+HABITUAL+PAST .
    story.2:
      say: S2 ఆవిడ=she:ఆవిడ | V2 చనిపోయాక=die+after | S ఆయన=he:ఆయన | P3 అక్కడికి=there+to | V3 వెళ్ళడం=go+VERBAL_NOUN | V3b మానేసి=stop-doing+CONVERB , | C ఒంటరివారు=lonely | V అయిపోయారు=become+PAST .
    story.3:
      say: T ఒక=one ఆదివారం=sunday | S ఒమర్=omar | O2 ఆయన్ను=he:ఆయన+ACCUSATIVE | P2 అక్కడికి=there+to | V2 తీసుకెళ్ళి=take-somewhere+CONVERB , | O ఆవిడకు=she:ఆవిడ+DATIVE ఇష్టమైన=favorite పాట=song | V వాయించడం=play-music+VERBAL_NOUN | Vb మొదలుపెట్టాడు=start+PAST .
    story.4:
      say: S ఒమర్=omar చిన్నారి=small:చిన్నారి కూతురు=daughter | O సిల్వా_గారి=mr-silva+GENITIVE చేతులు=hand+PLURAL | V పట్టుకుంది=grab+PAST , | S2 ఇద్దరూ=both:ఇద్దరూ>they | V2 డాన్స్_చేశారు=dance+PAST .
      clauses: 2=main
    story.5:
      say: S నా=my భార్య=wife కూడా=also | O నా=my కాళ్ళు=foot:కాలు+PLURAL | V తొక్కేది=step-verb+HABITUAL+PAST !
  questions:
    - సిల్వా గారు, ఆయన భార్య ఎక్కడ డాన్స్ చేసేవారు? | ఫౌంటెన్ పక్కన. | వంతెన మీద. | వాళ్ళ తోటలో.
    - ఇప్పుడు సిల్వా గారితో ఎవరు డాన్స్ చేశారు? | ఒమర్ కూతురు. | ఒమర్ భార్య. | ఒమర్ తల్లి.

the-news:
  title: వార్తలు
  patterns:
    what-was-done:
      name: దేనికైనా ఏం జరిగిందో చెప్పడం
      shape:
        - O+ను V+ఆరు
        - M వల్ల S V
      notes: passive-with(-ఆరు) object-case(ACCUSATIVE) transitive-pair(దెబ్బతినడం,దెబ్బతీయడం)
      forms:
        - గ్రంథాలయం → గ్రంథాలయాన్ని పునర్నిర్మిస్తారు
        - వ్యక్తులు → వ్యక్తులను అరెస్టు చేశారు
    people-in-general:
      name: జనం సాధారణంగా చేసేది చెప్పడం
      shape:
        - P O V+తారు
        - O V+కూడదు
      notes: people-in-general-with(-తారు) present-for-habit
  sentences:
    what-was-done.1:
      say: M తుఫాను=storm వల్ల=because-of>by | S పాత=old వంతెన=bridge | V దెబ్బతింది=damage-verb:దెబ్బతినడం+PAST@transitive-pair(దెబ్బతినడం,దెబ్బతీయడం) .
      also: S M V
      not: దెబ్బతింది > దెబ్బతీసింది @transitive-pair(దెబ్బతినడం,దెబ్బతీయడం) / దెబ్బతిన్నారు / దెబ్బతిన్నాయి @verb-agrees
    what-was-done.2:
      say: T నిన్న=yesterday | P సరిహద్దు=border దగ్గర=at | O ఇద్దరు=two:ఇద్దరు వ్యక్తులను=person+PLURAL+ACCUSATIVE>man | V అరెస్టు_చేశారు=arrest+PAST@passive-with(-ఆరు) .
      also: (T P O) V
      not: ఇద్దరు వ్యక్తులను > ఇద్దరు వ్యక్తులకు / ఇద్దరు వ్యక్తులలో @object-case(ACCUSATIVE) / రెండు వ్యక్తులను @word-for-this-sense(ఇద్దరు,రెండు)
    what-was-done.3:
      say: O గ్రంథాలయాన్ని=library+ACCUSATIVE | T వచ్చే=next సంవత్సరం=year | V పునర్నిర్మిస్తారు=rebuild+FUTURE@passive-with(-తారు) .
      also: T O V
      not: పునర్నిర్మిస్తారు > పునర్నిర్మించారు @tense-matches-time / పునర్నిర్మించే / పునర్నిర్మిస్తూ @passive-with(-తారు)
    what-was-done.4:
      say: P [ ఒక=INDEFINITE ] గుహలో=cave+in | O అరుదైన=rare సాలీడును=spider+ACCUSATIVE | V కనుగొన్నారు=discover+PAST@passive-with(-ఆరు) .
      also:
        - O P V
        - గుహలో ఒక అరుదైన సాలీడును కనుగొన్నారు.
        - ఒక అరుదైన సాలీడును గుహలో కనుగొన్నారు.
        - గుహలో అరుదైన ఒక సాలీడును కనుగొన్నారు.
    what-was-done.5:
      say: M ప్రమాదాల=risk+PLURAL గురించి=about | O మమ్మల్ని=we+EXCLUSIVE+ACCUSATIVE@object-case(ACCUSATIVE) | S [ ఎవరూ=nobody ] | V హెచ్చరించలేదు=warn+not+PAST .
      also: (M O S) V
    people-in-general.1:
      say: P భారతదేశంలో=india+in | M ఎన్నో=many:ఎన్నో రకాల=kind+PLURAL>different మసాలాలతో=spice+PLURAL+with | V వండుతారు=cook+people@people-in-general-with(-తారు) .
      also: M P V
      not: వండుతారు > వండుతాయి / వండుతూ / వండే @people-in-general-with(-తారు)
    people-in-general.2:
      say: S జనం=people | M భారీ=huge మొత్తంలో=amount+in | O ఆహారాన్ని=food+ACCUSATIVE | V వృథా_చేస్తారు=waste@people-in-general-with(జనం) .
      also: (S M O) V
    people-in-general.3:
      say: O ప్రతి=every శీర్షికనూ=headline+ACCUSATIVE | V నమ్మకూడదు=believe+should+not@people-in-general-with(నమ్మకూడదు) .
      not: నమ్మకూడదు > నమ్మాలి కాదు / నమ్మాలి లేదు @negation-with(-కూడదు) / నమ్మకూడరు @word-never-changes(-కూడదు)
    people-in-general.4:
      say: P ఇక్కడ=here | T మామూలుగా=normally | O పెళ్ళి=wedding | M ఎలా=how | V జరుపుకుంటారు=celebrate+people@people-in-general-with(-టారు) ?
      also:
        - (P T O) M V
        - (P T) M O V
    people-in-general.5:
      say: P తీరప్రాంత=coastal గ్రామాల్లో=village+PLURAL+in | T సాధారణంగా=generally | O చేపలు=fish+PLURAL | M ఎక్కువగా=more | V తింటారు=eat+people@people-in-general-with(-టారు) .
      also: (P T O M) V
      not: తింటారు > తింటూ / తినే / తిని @people-in-general-with(-టారు)
    story.1:
      say: O ఆర్థిక_వ్యవస్థ=economy మీద=on>about లియో=leo రాసే=write+ATTRIBUTIVE గంభీరమైన=serious:గంభీరమైన వ్యాసాలను=article+PLURAL+ACCUSATIVE | S జనం=people | T అరుదుగా=rarely | V చదువుతారు=read .
    story.2:
      say: T ఒకరోజు=one-day | S అతను=he | O3 ఒక=INDEFINITE చిలుకను=parrot+ACCUSATIVE | V3 రక్షించడానికి=rescue+so-that | O2 చెట్టు=tree | V2 ఎక్కి=climb+CONVERB , | V దిగలేకపోయాడు=descend+can+not+PAST .
      clauses: 3=under-2
    story.3:
      say: S చిలుక=parrot | P ఇంటికి=home+to | V ఎగిరిపోయింది=fly+PAST , | L2 కానీ=but | O2 లియోను=leo+ACCUSATIVE | S2 అగ్నిమాపక_సిబ్బంది=firefighter | V2 రక్షించారు=rescue+PAST .
      clauses: 2=main
    story.4:
      say: T మర్నాడు=next:మర్నాడు ఉదయం=morning | P ప్రతి=every పత్రికలోనూ=newspaper+in | S అతని=his ఫోటో=photo | V అచ్చయింది=print:అచ్చవడం+PAST .
    story.5:
      say: T పదేళ్ళ=ten+year తర్వాత=after | Tb ఎట్టకేలకు=finally | S నేను=i | C సెలబ్రిటీని=celebrity+FIRST_PERSON | V అయ్యాను=become+PAST>be !
  questions:
    - లియో వ్యాసాలు దేని గురించి? | ఆర్థిక వ్యవస్థ గురించి. | అడవి జంతువుల గురించి. | ప్రముఖుల గురించి.
    - చిలుక ఏమైంది? | ఇంటికి ఎగిరిపోయింది. | అగ్నిమాపక సిబ్బందికి చిక్కింది. | చెట్టు మీదే ఉండిపోయింది.

guessing:
  title: ఊహించడం
  patterns:
    what-may-be:
      name: జరిగే అవకాశం ఉన్నది చెప్పడం
      shape:
        - S V+వచ్చు
        - S V+కపోవచ్చు
      notes: possibility-with(-వచ్చు) word-never-changes(-వచ్చు)
      forms:
        - ఉండటం → ఉండవచ్చు
        - రావడం → రావచ్చు
        - చేరుకోవడం → చేరుకోకపోవచ్చు
    must-or-seems:
      name: అయి ఉండాలి, అనిపిస్తోంది
      shape:
        - S C అయి ఉంటుంది
        - S C ఉన్నట్టు అనిపిస్తోంది
      notes: deduction-with(ఉంటుంది) seeming-with(-అట్టు)
      forms:
        - ఉంది → ఉండి ఉంటుంది
        - ఉంది → ఉన్నట్టుంది
  sentences:
    what-may-be.1:
      say: S తాళంచెవులు=key+PLURAL | P నీ=your బ్యాక్‌ప్యాక్‌లో=backpack+in | V ఉండవచ్చు=be+may@possibility-with(-వచ్చు) .
      also: P S V
      not: ఉండవచ్చు > ఉండవచ్చాయి @word-never-changes(-వచ్చు) / ఉన్నాయి వచ్చు / వచ్చు ఉన్నాయి @possibility-with(-వచ్చు)
    what-may-be.2:
      say: E మీకు=you:మీరు+DATIVE | S స్వల్పమైన=mild ఇన్ఫెక్షన్=infection | V ఉండవచ్చు=exist+may>have+may@possibility-with(-వచ్చు) .
      also: S E V
    what-may-be.3:
      say: T ఈ_రాత్రి=tonight | S మంచు_తుఫాను=snowstorm | V రావచ్చు=come+may>exist+may@possibility-with(-వచ్చు) .
      also: S T V
      not: రావచ్చు > వస్తుంది వచ్చు / వచ్చు వస్తుంది @possibility-with(-వచ్చు) / రావచ్చుంది @word-never-changes(-వచ్చు)
    what-may-be.4:
      say: O ఆ=that పుట్టగొడుగులు=mushroom+PLURAL | V తినకండి=eat+not+IMPERATIVE , | L2 [ ఎందుకంటే=because ] | S2 [ అవి=they:అవి ] | C2 విషపూరితమైనవి=poisonous+PLURAL | V2 కావచ్చు=be+may@possibility-with(-వచ్చు) .
      also:
        - ఆ పుట్టగొడుగులు విషపూరితమైనవి కావచ్చు, అవి తినకండి.
        - అవి విషపూరితమైనవి కావచ్చు, ఆ పుట్టగొడుగులు తినకండి.
    what-may-be.5:
      say: S [ మనం=we:మనం+INCLUSIVE ] | T సూర్యాస్తమయం=sunset లోపు=within>before | P ఓడరేవుకు=harbor+to | V చేరుకోకపోవచ్చు=reach+not+may@possibility-with(-కపోవచ్చు) .
      also: (S T P) V
      not: చేరుకోకపోవచ్చు > చేరుకోవచ్చు కాదు / చేరుకోవచ్చు లేదు / కాదు చేరుకోవచ్చు @negative-in-verb
    must-or-seems.1:
      say: O2 [ మీ=your:మీ ] కూతురిని=daughter+ACCUSATIVE | V2 చూసి=see+CONVERB>of | S [ మీరు=you:మీరు+POLITE ] | M చాలా=very | V గర్వపడుతూ=proud+PROGRESSIVE | Vb ఉంటారు=be+FUTURE>must-deduction@deduction-with(ఉంటారు) .
      also: S O2 V2 M V Vb
    must-or-seems.2:
      say: S2 నోవాక్_గారు=ms-novak | M2 నా=my పురోగతితో=progress+with | C2 సంతృప్తిగా=satisfied | V2 ఉన్నట్టు=be+as-if@seeming-with(-అట్టు) | V అనిపిస్తోంది=seem .
      clauses: 2=C
      also: M2 S2 C2 V2 V
      not: ఉన్నట్టు > ఉన్న / ఉండి / ఉండే @seeming-with(-అట్టు)
    must-or-seems.3:
      say: P ఈ=this లెక్కల్లో=calculation+PLURAL+in | S [ ఏదో=something ] తప్పు=mistake | V ఉండి=exist | Vb ఉంటుంది=be+FUTURE>must-deduction@deduction-with(ఉంటుంది) .
      also:
        - S P V Vb
        - (P S) Vb ~V
        - ఈ లెక్కల్లో తప్పు ఏదో ఉండి ఉంటుంది.
      not: ఉండి ఉంటుంది > ఉంటుంది ఉండి @helper-after-verb / ఉంది ఉంటుంది / ఉన్న ఉంటుంది @verb-form-before(ఉంటుంది,CONVERB)
    must-or-seems.4:
      say: P ఈ=this హోటల్లో=hotel+in | S ధరలు=price+PLURAL | C సమంజసంగానే=reasonable+EMPHASIS | V ఉన్నట్టున్నాయి=be+seem@seeming-with(-అట్టు) .
      also: S P C V
    must-or-seems.5:
      say: S ఈ=this బ్రేస్‌లెట్=bracelet | C చాలా=very చౌక=cheap , | L2 కాబట్టి=so:కాబట్టి | S2 [ ఇది=this:ఇది>it ] | C2 నకిలీది=fake | V2 అయి=become>be | V2b ఉంటుంది=be+FUTURE>must-deduction@deduction-with(ఉంటుంది) .
      clauses: 2=main
      also: ఇది చాలా చౌక కాబట్టి ఈ బ్రేస్‌లెట్ నకిలీది అయి ఉంటుంది.
      not: అయి ఉంటుంది > ఉంటుంది అయి @helper-after-verb / అయింది ఉంటుంది / అయిన ఉంటుంది @verb-form-before(ఉంటుంది,CONVERB)
    story.1:
      say: S2 సారా=sara | P2 ఇంటికి=home+to | V2 వచ్చేసరికి=come+when-link | P టేబుల్=table మీద=on | S ఒక=INDEFINITE నల్లని=black వింత=strange వస్తువు=object | V కనిపించింది=appear+PAST>find .
    story.2:
      say: S2 అది=it | C2 అగ్నిపర్వతాల=volcano+PLURAL పాఠం=lesson కోసం=for ఒమర్=omar తెచ్చిన=bring+ATTRIBUTIVE రాయి=rock | V2 కావచ్చని=be+may+that-clause | S ఆమె=she | V అనుకుంది=think+PAST .
      clauses: 2=O
    story.3:
      say: S ఇది=this:ఇది | C పది_లక్షల=million సంవత్సరాల=year+PLURAL నాటిది=old:నాటి | V అయి=become>be | Vb ఉంటుంది=be+FUTURE>must-deduction !
    story.4:
      say: S ఒమర్=omar | C ఇబ్బందిపడుతున్నట్టు=embarrassed+as-if | V కనిపించాడు=look-seem+PAST>seem , | M2 నిశ్శబ్దంగా=quietly | P2 దాని=it మీద=on | O2 ఒక=INDEFINITE కొవ్వొత్తి=candle | V2 పెట్టాడు=put+PAST .
      clauses: 2=main
    story.5:
      say: S సారా=sara | O2 అతన్ని=he+ACCUSATIVE | V2 ముద్దు_పెట్టుకుని=kiss+CONVERB , | O తన=her:తన పుట్టినరోజు=birthday కేకు=cake ముక్కను=piece+ACCUSATIVE | M ధైర్యంగా=bravely | V తిన్నది=eat+PAST .
  questions:
    - ఆ వస్తువు ఏమిటని సారా అనుకుంది? | రాయి. | టోపీ. | ఆటబొమ్మ.
    - నిజానికి ఆ వస్తువు ఏమిటి? | కేకు. | దీపం. | బ్రెడ్.

obstacles:
  title: అడ్డంకులు
  patterns:
    too-or-enough:
      name: మరీ ఎక్కువ, తగినంత
      shape:
        - S మరీ C
        - S O V+ఏంత C
      notes: too-much-with(మరీ) enough-with(-ఏంత)
      forms:
        - కోయడం → కోసేంత
        - ఆడటం → ఆడేంత
    against-expectation:
      name: అయినా అది నిజమని చెప్పడం
      shape: … V+ఇనా S V
      notes: although-with(-ఇనా) although-with(-అప్పటికీ) converb-before-main
      forms:
        - ఉంది → ఉన్నా, ఉన్నప్పటికీ
        - గొడవపడతారు → గొడవపడినా
  sentences:
    too-or-enough.1:
      say: S2 బస్సు=bus | V2 వెళ్ళడానికి=go+for | S ఈ=this వీధి=street | C మరీ=too@too-much-with(మరీ) ఇరుకుగా=narrow | V ఉంది=be .
      also: S S2 V2 C V
      not: మరీ ఇరుకుగా > ఇరుకుగా మరీ @word-before-word(మరీ,ఇరుకుగా) / మరో ఇరుకుగా @too-much-with(మరీ) / మరీ ఇరుకైన @complement-case(ADVERBIAL)
    too-or-enough.2:
      say: S కత్తి=knife | O2 అనాసపండు=pineapple | V2 కోసేంత=cut+enough@enough-with(-ఏంత) | C పదునుగా=sharp | V లేదు=be+not .
      also: O2 V2 C S V
      not: కోసేంత > కోసి / కోయడం / కోస్తుంది @enough-with(-ఏంత)
    too-or-enough.3:
      say: E నాకు=i+DATIVE | O2 చదరంగం=chess | V2 ఆడేంత=play+enough@enough-with(-ఏంత) | S ఓపిక=patience | V లేదు=exist+not>have+not .
      clauses: 2=in-S
      also: O2 V2 S E V
      not: ఆడేంత > ఆడి / ఆడతాను / ఆడుతూ @enough-with(-ఏంత)
    too-or-enough.4:
      say: P సముద్రంలో=ocean+in | S ప్లాస్టిక్=plastic | M మరీ=too@too-much-with(మరీ) ఎక్కువగా=more>much | V ఉంది=exist .
      also: (P S M) V
    too-or-enough.5:
      say: E మీ=your:మీ అబ్బాయికి=son:అబ్బాయి+DATIVE | M2 ఒంటరిగా=alone | V2 ప్రయాణం_చేసేంత=travel+enough@enough-with(-ఏంత) | S వయసు=old:వయసు | V ఉందా=exist+QUESTION>be ?
      clauses: 2=in-S
      also: M2 V2 S E V
    against-expectation.1:
      say: S2 దారి=path | C2 నిటారుగా=steep | V2 ఉన్నా=be+although@although-with(ఉన్నా) , | S [ మేము=we+EXCLUSIVE ] | P పైకి=up>top | V చేరుకున్నాం=reach+PAST .
      also: S S2 C2 V2 P V
      not: ఉన్నా > ఉన్న / ఉండటం / ఉండే @although-with(ఉన్నా)
    against-expectation.2:
      say: S2 ప్రతిభ=talent>talented | V2 ఉన్నప్పటికీ=exist+although@although-with(-అప్పటికీ) , | E ఆమెకు=she+DATIVE | M పెద్దగా=much:పెద్దగా | S ఆత్మవిశ్వాసం=confidence | V లేదు=exist+not>have+not .
      also:
        - (S2-V2 E) (M S) V
        - S2 V2 , S E M V
    against-expectation.3:
      say: T2 తరచుగా=often | S2 ఒత్తిడి=stress>stressful | V2 ఉన్నా=exist+although@although-with(ఉన్నా) , | E నాకు=i+DATIVE | S నా=my వృత్తి=profession [ అంటే=TOPIC ] | C [ చాలా=very ] ఇష్టం=like>love .
      also: ((T2 S2)-V2 E S) C
    against-expectation.4:
      say: S [ వాళ్ళు=they ] | T2 తరచుగా=often | V2 గొడవపడినా=argue+although@although-with(-ఇనా) , | O ఒకరినొకరు=each-other | V గౌరవించుకుంటారు=respect-verb+RECIPROCAL .
      also: (T2 V2 , (S O) V / T2 S V2 , O V)
      not: గొడవపడినా > గొడవపడిన / గొడవపడే / గొడవపడటం @although-with(-ఇనా)
    against-expectation.5:
      say: S2 నేను=i | O2 హెల్మెట్=helmet | V2 పెట్టుకున్నా=wear:పెట్టుకోవడం+although@although-with(పెట్టుకున్నా) [ కూడా=even ] | S [ అతను=he ] | O నన్ను=i+ACCUSATIVE | V గుర్తుపట్టాడు=recognize+PAST .
      also:
        - (S2-O2-V2 S O) V
        - O2 V2 (S O) V ~S2
      not: పెట్టుకున్నా > పెట్టుకునే / పెట్టుకోవడం / పెట్టుకోవాలి @although-with(పెట్టుకున్నా)
    story.1:
      say: M నీనా=nina పుట్టినరోజు=birthday పార్టీకి=party+for | S టామ్=tom రెస్టారెంట్=restaurant | C మరీ=too చిన్నది=small .
    story.2:
      say: S2 అందరికీ=everyone+for సరిపడా=enough:సరిపడా ఆహారం=food | V2 ఉన్నా=exist+although>have+although , | E అతని=he దగ్గర=near | S పన్నెండు=twelve కుర్చీలు=chair+PLURAL మాత్రమే=only | V ఉన్నాయి=exist>have .
    story.3:
      say: S2 హోరెత్తించే=loud సంగీతం=music | V2 అస్సలు_నచ్చకపోయినా=like:నచ్చడం+not+although>hate+although , | S సిల్వా_గారు=mr-silva | M ఉదారంగా=generously | O తన=his:తన తోటను=garden+ACCUSATIVE | V వాడుకోమన్నారు=use+say>offer .
    story.4:
      say: T అర్ధరాత్రికి=midnight+at | S విద్యార్థులు=student+PLURAL | M డాన్స్_చేయలేనంతగా=dance+can+not+too | V అలసిపోయారు=tired+become , | S2 సంగీతం=music | V2 ఆగిపోయింది=stop+PAST .
      clauses: 2=main
    story.5:
      say: X దయచేసి=please | O ఇంకొక్క=one+more పాట=song | V పెట్టండి=put+IMPERATIVE , | M2 కొంచెం=a-little గట్టిగా=loudly !
      clauses: 2=main
  questions:
    - టామ్ దగ్గర ఏవి సరిపడా లేవు? | కుర్చీలు. | వంటకాలు. | ప్లేట్లు.
    - అర్ధరాత్రి ఇంకా సంగీతం కావాలన్నది ఎవరు? | సిల్వా గారు. | నీనా. | విద్యార్థులు.
