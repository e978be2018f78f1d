first-sentences:
  title: మొదటి వాక్యాలు
  patterns:
    who-does-what:
      name: ఎవరు ఏం చేస్తారు
      shape: S O V
      notes: verb-last object-before-verb verb-agrees
      forms:
        - నేను → తాగుతాను
        - అతను → తాగుతాడు
        - ఆమె → తాగుతుంది
        - వాళ్ళు → తాగుతారు
    who-someone-is:
      name: ఎవరో చెప్పడం
      shape: S C
      notes: no-verb-be subject-before-complement
      forms:
        - విద్యార్థి → నేను విద్యార్థిని
        - విద్యార్థి → నువ్వు విద్యార్థివి
  sentences:
    who-does-what.1:
      say: S మియా=mia | O టీ=tea | V తాగుతుంది=drink@verb-agrees-gender .
      also: O S V
      not: తాగుతుంది > తాగుతాడు @verb-agrees-gender / తాగుతాను / తాగుతాయి @verb-agrees
    who-does-what.2:
      say: S [ నేను=i ] | O ఇంగ్లీషు=english | V మాట్లాడతాను=speak@verb-agrees .
      also: O S V
      not: మాట్లాడతాను > మాట్లాడతాడు / మాట్లాడుతుంది / మాట్లాడతారు @verb-agrees
    who-does-what.3:
      say: E [ మనకు=we:మనం+INCLUSIVE+DATIVE@experiencer-case(DATIVE) ] | S టాక్సీ=taxi | V కావాలి=need .
      also: S E V
      not: మనకు > మనం / మనల్ని / మనతో @experiencer-case(DATIVE)
    who-does-what.4:
      say: S ఒమర్=omar | O బ్రెడ్=bread | V కొంటాడు=buy@verb-agrees-gender .
      also: O S V
      not: కొంటాడు > కొంటుంది @verb-agrees-gender / కొంటాను / కొంటాం @verb-agrees
    who-does-what.5:
      say: S పిల్లలు=child+PLURAL | O ఆపిల్_పండ్లు=apple+PLURAL | V తింటారు=eat@verb-agrees .
      also: O S V
      not: తింటారు > తింటాడు / తింటుంది / తింటాను @verb-agrees
    who-someone-is.1:
      say: S సారా=sara | C [ ఒక=INDEFINITE ] డాక్టర్=doctor .
      notes: no-verb-be
      not: ఒక డాక్టర్ > ఒక డాక్టర్ ఉంది / ఒక డాక్టర్ ఉన్నాడు @no-verb-be / డాక్టర్ ఒక @word-before-noun(ఒక)
    who-someone-is.2:
      say: S నేను=i | C [ ఒక=INDEFINITE ] విద్యార్థినిని=student:విద్యార్థిని+FIRST_PERSON@person-ending-on(విద్యార్థిని) .
      notes: no-verb-be
      not: విద్యార్థినిని > విద్యార్థినివి @person-ending-on(విద్యార్థిని) / విద్యార్థినిని ఉన్నాను / విద్యార్థినిని ఉంది @no-verb-be
    who-someone-is.3:
      say: S అతను=he | C [ ఒక=INDEFINITE ] ఉపాధ్యాయుడు=teacher .
      notes: no-verb-be
      not: ఉపాధ్యాయుడు > ఉపాధ్యాయుడు ఉన్నాడు / ఉపాధ్యాయుడు ఉంది @no-verb-be / ఉపాధ్యాయురాలు @form-needed(MASCULINE)
    who-someone-is.4:
      say: S మనం=we:మనం+INCLUSIVE@inclusive-we(మనం,మేము) | C ఇరుగుపొరుగు_వాళ్ళం=neighbor:ఇరుగుపొరుగు_వాళ్ళు+FIRST_PERSON .
      notes: no-verb-be
      not: మనం > మేము @inclusive-we(మనం,మేము) / మనల్ని / మనతో @subject-case(NOMINATIVE)
    who-someone-is.5:
      say: S నువ్వు=you | C [ ఒక=INDEFINITE ] చిత్రకారిణివి=artist:చిత్రకారిణి+SECOND_PERSON@person-ending-on(చిత్రకారిణి) !
      notes: no-verb-be
      not: చిత్రకారిణివి > చిత్రకారిణిని @person-ending-on(చిత్రకారిణి) / చిత్రకారుడివి @form-matches-listener / చిత్రకారిణివి ఉన్నావు @no-verb-be
    story.1:
      say: S టామ్=tom , మియా=mia | C ఇరుగుపొరుగు_వాళ్ళు=neighbor:ఇరుగుపొరుగు_వాళ్ళు .
    story.2:
      say: S టామ్=tom | O ఒక=INDEFINITE చేప=fish | V వండాడు=cook+PAST .
    story.3:
      say: S మియా=mia | O కిటికీ=window | V తెరిచింది=open+PAST .
    story.4:
      say: S ఒక=INDEFINITE పిల్లి=cat | O ఆ=that చేపను=fish+ACCUSATIVE | V ఎత్తుకుపోయింది=steal:ఎత్తుకుపోవడం+PAST !
    story.5:
      say: S టామ్=tom , మియా=mia | V నవ్వారు=laugh+PAST .
    story.6:
      say: S వాళ్ళు=they | O బ్రెడ్=bread | V తిన్నారు=eat+PAST .
    story.7:
      say: T ఇప్పుడు=now | S వాళ్ళు=they | C స్నేహితులు=friend+PLURAL .
  questions:
    - కిటికీ ఎవరు తెరిచారు? | మియా. | టామ్. | పిల్లి.
    - టామ్, మియా ఏం తిన్నారు? | బ్రెడ్. | చేప. | ఆపిల్ పండ్లు.

daily-life:
  title: రోజువారీ జీవితం
  patterns:
    saying-when:
      name: ఎప్పుడో చెప్పడం
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-first present-for-habit
      forms:
        - తొమ్మిది గంటలు → తొమ్మిది గంటలకు
        - రాత్రి → రాత్రిపూట
    saying-where:
      name: ఎక్కడో చెప్పడం
      shape:
        - S P+లో V
        - S P మీద V
      notes: place-before-verb place-marker(లో) be-for-state(ఉండటం)
      forms:
        - ఆసుపత్రి → ఆసుపత్రిలో
        - ఇల్లు → ఇంట్లో
        - మంచం → మంచం కింద
  sentences:
    saying-when.1:
      say: S నీనా=nina | T ఉదయం=morning | V పరిగెడుతుంది=run@present-for-habit .
      also: T S V
      not: ఉదయం > ఉదయం మీద @word-not-needed(మీద) / ఉదయం దగ్గర @word-not-needed(దగ్గర) / లో ఉదయం @word-not-needed(లో)
    saying-when.2:
      say: S [ నేను=i ] | T ఈరోజు=today | V పనిచేస్తాను=work .
      also: T S V
      not: పనిచేస్తాను > పనిచేస్తుంది / పనిచేస్తాడు / పనిచేస్తావు @verb-agrees
    saying-when.3:
      say: O బ్యాంకు=bank | T తొమ్మిది=nine గంటలకు=oclock+at@time-case(DATIVE) | V తెరుస్తారు=open@people-in-general-with(తెరుస్తారు) .
      also: T O V
      not: తొమ్మిది గంటలకు > తొమ్మిది గంటలను / తొమ్మిది గంటలతో @time-case(DATIVE) / గంటలకు తొమ్మిది @word-before-noun(తొమ్మిది)
    saying-when.4:
      say: S [ మేము=we+EXCLUSIVE@inclusive-we(మనం,మేము) ] | T ప్రతి=every ఆదివారం=sunday | O ఫుట్‌బాల్=soccer | V ఆడతాం=play .
      also: (S T O) V
      not: ఆడతాం > ఆడతాను / ఆడతారు / ఆడతాడు @verb-agrees
    saying-when.5:
      say: S [ అతను=he ] | T రాత్రిపూట=night+at@time-marker(పూట) | V రాస్తాడు=write .
      also: T S V
    saying-where.1:
      say: S సారా=sara | P ఆసుపత్రిలో=hospital+in@place-marker(లో) | V పనిచేస్తుంది=work .
      also: P S V
      not: ఆసుపత్రిలో > ఆసుపత్రిని / ఆసుపత్రిలోకి @place-marker(లో) / లో ఆసుపత్రి @word-after-noun(లో)
    saying-where.2:
      say: S [ నేను=i ] | P నది=river దగ్గర=near@word-after-noun(దగ్గర) | V ఉంటాను=live:ఉండటం .
      also: P S V
      not: నది దగ్గర > దగ్గర నది @word-after-noun(దగ్గర) / నదిని దగ్గర / నదితో దగ్గర @postposition-takes-case(దగ్గర,OBLIQUE)
    saying-where.3:
      say: S తాళంచెవులు=key+PLURAL | P టేబుల్=table మీద=on@word-after-noun(మీద) | V ఉన్నాయి=be .
      also: P S V
      not: టేబుల్ మీద ఉన్నాయి > మీద టేబుల్ ఉన్నాయి @word-after-noun(మీద) / టేబుల్ మీద ఉంది / టేబుల్ మీద ఉన్నారు @verb-agrees
    saying-where.4:
      say: S పిల్లి=cat | P మంచం=bed కింద=under@word-after-noun(కింద) | V నిద్రపోతుంది=sleep .
      also: P S V
    saying-where.5:
      say: S [ మేము=we+EXCLUSIVE ] | P ఇంట్లో=home+in@form-of-word(ఇల్లు,ఇంట్లో) | V ఉన్నాం=be .
      also: P S V
      not: ఇంట్లో > ఇల్లు / ఇంటికి / ఇంటిని @location-case(LOCATIVE)
    story.1:
      say: S ఒమర్=omar | P ఒక=INDEFINITE బడిలో=school+in | V పనిచేస్తాడు=work .
    story.2:
      say: T ఈరోజు=today | S అతను=he | M ఆలస్యంగా=late-adv | V నిద్ర_లేచాడు=wake-up+PAST .
    story.3:
      say: S అతను=he | P బస్సులో=bus+in | O టిఫిన్=breakfast | V తిన్నాడు=eat+PAST .
    story.4:
      say: T ఎనిమిది=eight గంటలకు=oclock+at | S అతను=he | P తరగతి_గదిలో=classroom+in | V ఉన్నాడు=be .
    story.5:
      say: L కానీ=but | S పిల్లలు=child+PLURAL | P అక్కడ=there | V లేరు=be+not .
    story.6:
      say: T తొమ్మిది=nine గంటలకు=oclock+at | S సారా=sara | V ఫోన్_చేసింది=call+PAST .
    story.7:
      say: X ఒమర్=omar , | S ఈరోజు=today | C సెలవు=holiday !
  questions:
    - ఒమర్ టిఫిన్ ఎక్కడ తిన్నాడు? | బస్సులో. | ఇంట్లో. | బడిలో.
    - సారా ఎప్పుడు ఫోన్ చేసింది? | తొమ్మిది గంటలకు. | ఎనిమిది గంటలకు. | రాత్రి.

yes-and-no:
  title: అవును, కాదు
  patterns:
    saying-no:
      name: కాదని చెప్పడం
      shape:
        - S O V
        - S C కాదు
        - S P లేదు
      notes: negative-in-verb negation-with(కాదు) absence-with(లేదు)
      forms:
        - తింటాను → తినను
        - తాగుతుంది → తాగదు
        - ఉంది → లేదు
    yes-no-questions:
      name: అవునో కాదో అడగడం
      shape: S O V+ఆ ?
      notes: question-with(-ఆ) polite-you(మీరు)
      forms:
        - మాట్లాడతారు → మాట్లాడతారా
        - ఆగుతుంది → ఆగుతుందా
        - కావాలి → కావాలా
  sentences:
    saying-no.1:
      say: S [ నేను=i ] | O మాంసం=meat | V తినను=eat+not@negative-in-verb .
      also: O S V
      not: తినను > కాదు తింటాను / తింటాను లేదు @negative-in-verb / తినదు @verb-agrees
    saying-no.2:
      say: S మియా=mia | O కాఫీ=coffee | V తాగదు=drink+not@negative-in-verb .
      also: O S V
      not: తాగదు > తాగడు @verb-agrees-gender / తాగను @verb-agrees / తాగుతుంది లేదు @negative-in-verb
    saying-no.3:
      say: X క్షమించండి=sorry , | E [ నాకు=i+DATIVE@experiencer-case(DATIVE) ] | V అర్థం_కాలేదు=understand+not@negative-in-verb .
      also:
        - E V , X
        - నన్ను క్షమించండి, నాకు అర్థం కాలేదు.
        - నాకు అర్థం కాలేదు, నన్ను క్షమించండి.
      not: నాకు > నన్ను / నా / నాతో @experiencer-case(DATIVE)
    saying-no.4:
      say: S [ మేము=we+EXCLUSIVE ] | C పర్యాటకులం=tourist+PLURAL+FIRST_PERSON | X కాదు=not@negation-with(కాదు) .
      not: కాదు > లేదు @word-for-this-sense(కాదు,లేదు) / లేము @word-for-this-sense(కాదు,లేము) / వద్దు @word-for-this-sense(కాదు,వద్దు)
    saying-no.5:
      say: S ఫోన్=phone | P సంచిలో=bag+in | V లేదు=be+not@absence-with(లేదు) .
      also: P S V
      not: లేదు > ఉంది లేదు @negative-verb(లేదు) / లేడు / లేవు @verb-agrees
    yes-no-questions.1:
      say: S [ మీరు=you:మీరు+POLITE@polite-you(మీరు) ] | O ఇంగ్లీషు=english | V మాట్లాడతారా=speak+QUESTION@question-with(-ఆ) ?
      also: O S V
      not: మాట్లాడతారా > మాట్లాడతావా @form-matches-listener / మాట్లాడతాడా / మాట్లాడతానా @verb-agrees
    yes-no-questions.2:
      say: E [ నీకు=you+DATIVE ] | S సహాయం=help-noun | V కావాలా=need+QUESTION@question-with(-ఆ) ?
      also: S E V
      not: నీకు > నువ్వు / నిన్ను / నీలో @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: S రైలు=train | P ఇక్కడ=here | V ఆగుతుందా=stop+QUESTION@question-with(-ఆ) ?
      also: P S V
      not: ఆగుతుందా > ఆగుతాడా / ఆగుతాయా / ఆగుతారా @verb-agrees
    yes-no-questions.4:
      say: S లియో=leo | P హోటల్లో=hotel+in | V ఉన్నాడా=be+QUESTION@question-with(-ఆ) ?
      also: P S V
    yes-no-questions.5:
      say: E వాళ్ళకు=they+DATIVE@experiencer-case(DATIVE) | S చిరునామా=address | V తెలుసా=know+QUESTION@question-with(-ఆ) ?
      also: S E V
    story.1:
      say: S పిల్లి=cat | V తినడం_లేదు=eat+not , | L2 అందుకే=so | S2 సిల్వా_గారు=mr-silva | R2 సారాకు=sara+DATIVE | V2 ఫోన్_చేశారు=call+PAST+HONORIFIC .
      clauses: 2=main
    story.2:
      say: E పిల్లికి=cat+DATIVE | S మందు=medicine | V కావాలా=need+QUESTION ?
    story.3:
      say: X క్షమించండి=sorry , | E నాకు=i+DATIVE | V తెలియదు=know+not .
    story.4:
      say: T సాయంత్రం=evening | S సారా=sara | P తోటలో=garden+in | O టామ్‌ను=tom+ACCUSATIVE , పిల్లిని=cat+ACCUSATIVE | V చూసింది=see+PAST .
    story.5:
      say: X టామ్=tom , | S నువ్వు=you | R పిల్లికి=cat+DATIVE | V తిండి_పెడుతున్నావా=feed+QUESTION ?
    story.6:
      say: X అవును=yes , | S మియా=mia కూడా=also | R పిల్లికి=cat+DATIVE | V తిండి_పెడుతుంది=feed .
    story.7:
      say: X సిల్వా_గారూ=mr-silva+VOCATIVE , | E పిల్లికి=cat+DATIVE | S డాక్టర్=doctor | V అక్కర్లేదు=need+not !
  questions:
    - సారా పిల్లిని ఎక్కడ చూసింది? | తోటలో. | మంచం కింద. | నది దగ్గర.
    - పిల్లికి ఎవరు తిండి పెడతారు? | టామ్, మియా. | సారా, ఒమర్. | లియో, నీనా.

family:
  title: కుటుంబం
  patterns:
    having-something:
      name: మీకు ఏముందో చెప్పడం
      shape:
        - E+కు S ఉంది
        - E+కు S లేదు
      notes: have-as-existence(ఉంది) experiencer-case(DATIVE)
      forms:
        - నేను → నాకు
        - మేము → మాకు
        - మీరు → మీకు
    whose-it-is:
      name: ఎవరిదో చెప్పడం
      shape:
        - S నా C
        - మా S C
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - నేను → నా
        - మేము → మా
        - నువ్వు → నీ
        - మీరు → మీ
  sentences:
    having-something.1:
      say: E టామ్‌కు=tom+DATIVE | S [ ఒక=INDEFINITE ] కుక్క=dog | V ఉంది=exist>have@have-as-existence(ఉంది) .
      also: S E V
      not: టామ్‌కు > టామ్ / టామ్‌ను / టామ్‌ది @experiencer-case(DATIVE)
    having-something.2:
      say: E నాకు=i+DATIVE | S [ ఒక=INDEFINITE ] అన్నయ్య=older-brother | V ఉన్నాడు=exist>have@have-as-existence(ఉన్నాడు) .
      also: S E V
      not: ఉన్నాడు > ఉన్నాను / ఉన్నాయి @verb-agrees / ఉంది @verb-agrees-gender
    having-something.3:
      say: E మీకు=you:మీరు+POLITE+DATIVE | S పిల్లలు=child+PLURAL | V ఉన్నారా=exist+QUESTION>have@have-as-existence(ఉన్నారా) ?
      also: S E V
      not: మీకు > మీరు / మిమ్మల్ని @experiencer-case(DATIVE) / నీకు @polite-you(మీరు)
    having-something.4:
      say: E వాళ్ళకు=they+DATIVE | S [ ఒక=INDEFINITE ] కూతురు=daughter | V ఉంది=exist>have@have-as-existence(ఉంది) .
      also:
        - S E V
        - E S ~V
    having-something.5:
      say: E మాకు=we+EXCLUSIVE+DATIVE | S కారు=car | V లేదు=exist+not>have+not@absence-with(లేదు) .
      also: S E V
      not: లేదు > కాదు @word-for-this-sense(లేదు,కాదు) / లేము / లేరు @verb-agrees
    whose-it-is.1:
      say: S ఇది=this:ఇది | C నా=my@owner-before-thing కుటుంబం=family .
      also: C S
      not: నా కుటుంబం > కుటుంబం నా @owner-before-thing / నేను కుటుంబం / నన్ను కుటుంబం @owner-case(GENITIVE)
    whose-it-is.2:
      say: S ఒమర్=omar | C సారా=sara@owner-before-thing భర్త=husband .
      also: C S
    whose-it-is.3:
      say: S ఇది=this:ఇది | C నీ=your@owner-before-thing గొడుగా=umbrella+QUESTION@question-with(-ఆ) ?
      also: C S
      not: నీ > నువ్వు / నిన్ను / నీతో @owner-case(GENITIVE)
    whose-it-is.4:
      say: S ఆమె=her@owner-before-thing తల్లి=mother:తల్లి | C [ ఒక=INDEFINITE ] నర్సు=nurse .
    whose-it-is.5:
      say: E మా=our+EXCLUSIVE@owner-before-thing తల్లిదండ్రులకు=parent+DATIVE | S పొలం=farm | V ఉంది=exist>have .
      also: S E V
      not: మా > మేము / మమ్మల్ని @owner-case(GENITIVE) / మన @inclusive-we(మన,మా)
    story.1:
      say: E మియాకు=mia+DATIVE | P సిల్వా_గారి=mr-silva+GENITIVE పుస్తకంలో=book+in | S ఒక=INDEFINITE ఫోటో=photo | V దొరికింది=find:దొరకడం+PAST .
    story.2:
      say: P ఆ=that ఫోటోలో=photo+in | S ఒక=INDEFINITE యువకుడు=young+man | Pb బైక్=motorcycle మీద=on | V ఉన్నాడు=be .
    story.3:
      say: S ఇతను=this:ఇతను | C మీ=your:మీ అబ్బాయా=son:అబ్బాయి+QUESTION ?
    story.4:
      say: X కాదు=no , | S అది=that:అది | C నేనే=i+EMPHASIS !
    story.5:
      say: S ఆ=that బైక్=motorcycle | P నా=my గ్యారేజీలో=garage+in | V ఉంది=be , | S2 తాళంచెవి=key | E2 నా=i దగ్గర=near | V2 ఉంది=exist>have .
      clauses: 2=main
    story.6:
      say: T ఈరోజు=today | E మీకు=you:మీరు+DATIVE | S సమయం=time | V ఉందా=exist+QUESTION>have ?
    story.7:
      say: T మధ్యాహ్నం=afternoon | S పొరుగువారు=neighbor | O మియాను=mia+ACCUSATIVE , సిల్వా_గారిని=mr-silva+ACCUSATIVE | P బైక్=motorcycle మీద=on | V చూశారు=see+PAST !
  questions:
    - మియాకు ఫోటో ఎక్కడ దొరికింది? | పుస్తకంలో. | సంచిలో. | గ్యారేజీలో.
    - ఫోటోలో ఉన్న యువకుడు ఎవరు? | సిల్వా గారు. | సిల్వా గారి అబ్బాయి. | సారా భర్త.

at-home:
  title: ఇంట్లో
  patterns:
    describing-things:
      name: ఎలా ఉందో చెప్పడం
      shape: S C+గా ఉంది
      notes: be-for-state(ఉంది) complement-case(ADVERBIAL)
      forms:
        - చిన్న → చిన్నగా ఉంది
        - అందమైన → అందంగా ఉంది
        - చల్లని → చల్లగా ఉన్నాయి
    what-is-there:
      name: ఒకచోట ఏముందో చెప్పడం
      shape:
        - P S ఉంది
        - P S లేదు
      notes: existence-with(ఉంది) absence-with(లేదు) place-first
      forms:
        - ఉంది → ఉన్నాయి
        - లేదు → లేవు
  sentences:
    describing-things.1:
      say: S వంటగది=kitchen | C చిన్నగా=small+ADVERBIAL@complement-case(ADVERBIAL) | V ఉంది=be .
      also: C V S
      not: చిన్నగా ఉంది > చిన్న ఉంది @complement-case(ADVERBIAL) / చిన్నగా ఉన్నాయి / చిన్నగా ఉన్నాడు @verb-agrees
    describing-things.2:
      say: S నీళ్ళు=water+PLURAL | C చల్లగా=cold+ADVERBIAL@complement-case(ADVERBIAL) | V ఉన్నాయి=be+PLURAL@word-agrees-with(ఉన్నాయి,నీళ్ళు) .
      also: C V S
      not: చల్లగా ఉన్నాయి > చల్లని ఉన్నాయి @complement-case(ADVERBIAL) / చల్లగా ఉంది / చల్లగా ఉన్నారు @verb-agrees
    describing-things.3:
      say: S మీ=your:మీ+POLITE ఇల్లు=house | C అందంగా=beautiful+ADVERBIAL@complement-case(ADVERBIAL) | V ఉంది=be !
      also: C V S
      not: అందంగా ఉంది > అందమైన ఉంది @complement-case(ADVERBIAL) / అందంగా ఉన్నారు / అందంగా ఉన్నాయి @verb-agrees
    describing-things.4:
      say: S తువ్వాళ్ళు=towel+PLURAL | C శుభ్రంగా=clean+ADVERBIAL@complement-case(ADVERBIAL) | V ఉన్నాయా=be+QUESTION ?
      also: C V S
    describing-things.5:
      say: E [ నాకు=i+DATIVE@experiencer-case(DATIVE) ] | C చాలా=very అలసటగా=fatigue+ADVERBIAL>tired | V ఉంది=be .
      also: C V E
      not: నాకు > నేను / నన్ను / నా @experiencer-case(DATIVE)
    what-is-there.1:
      say: P తోటలో=garden+in | S [ ఒక=INDEFINITE ] చెట్టు=tree | V ఉంది=exist@existence-with(ఉంది) .
      also: S P V
      not: ఉంది > ఉన్నాయి / ఉన్నాడు / ఉన్నారు @verb-agrees
    what-is-there.2:
      say: P అరలో=shelf+in | S కప్పులు=cup+PLURAL | V ఉన్నాయి=exist@existence-with(ఉన్నాయి) .
      also: S P V
      not: ఉన్నాయి > ఉంది / ఉన్నారు / ఉన్నాం @verb-agrees
    what-is-there.3:
      say: P బాత్రూమ్‌లో=bathroom+in | S షవర్=shower | V ఉందా=exist+QUESTION@existence-with(ఉంది) ?
      also: S P V
    what-is-there.4:
      say: P ఫ్రిజ్‌లో=fridge+in | S పాలు=milk+PLURAL | V లేవు=exist+not@absence-with(లేవు) .
      also: S P V
      not: లేవు > కావు @word-for-this-sense(లేవు,కావు) / లేరు / లేడు @verb-agrees
    what-is-there.5:
      say: P నా=my గదిలో=room+in | S [ ఒక=INDEFINITE ] ఎలుక=mouse | V ఉంది=exist@existence-with(ఉంది) !
      also: S P V
    story.1:
      say: S మియా=mia ఫ్లాట్=apartment | V బాగుంది=nice+be , | L2 కానీ=but | P2 అందులో=it+in | S2 కుర్చీలు=chair+PLURAL | V2 లేవు=exist+not .
      clauses: 2=main
    story.2:
      say: S ఈరోజు=today | C ఆమె=her పుట్టినరోజు=birthday , | S2 ఆమె=she | C2 ఒంటరిగా=alone | V2 ఉంది=be .
      clauses: 2=main
    story.3:
      say: T సాయంత్రం=evening | E ఆమెకు=she+DATIVE | S ఏదో=something శబ్దం=noise | V వినిపించింది=hear+PAST .
    story.4:
      say: P తలుపు=door దగ్గర=at | S ఎవరో=someone మనుషులు=people:మనుషులు | V ఉన్నారు=exist !
    story.5:
      say: S వాళ్ళు=they | C ఆమె=her పొరుగువారు=neighbor .
    story.6:
      say: S టామ్=tom | O కేకు=cake | V తెచ్చాడు=bring+PAST , | S2 అందరూ=everyone | O2 తలా=every:తలా ఒక=one కుర్చీ=chair | V2 తెచ్చారు=bring+PAST .
      clauses: 2=main
    story.7:
      say: T ఇప్పుడు=now | S ఫ్లాట్=apartment | C నిండుగా=full | V ఉంది=be , | S2 మియా=mia | C2 సంతోషంగా=happy | V2 ఉంది=be .
      clauses: 2=main
  questions:
    - తలుపు దగ్గర ఎవరు ఉన్నారు? | మియా పొరుగువారు. | మియా తల్లిదండ్రులు. | మియా అన్నయ్య.
    - అందరూ ఏం తెచ్చారు? | కుర్చీ. | కప్పు. | పుస్తకం.

food:
  title: ఆహారం
  patterns:
    liking-things:
      name: మీ ఇష్టాలు చెప్పడం
      shape:
        - E+కు S ఇష్టం
        - E+కు S ఇష్టం లేదు
      notes: liked-thing-is-subject(ఇష్టం) experiencer-case(DATIVE)
      forms: ఇష్టం → ఇష్టమా
    wanting-and-ordering:
      name: కావాలని అడగడం
      shape:
        - E+కు S కావాలి
        - E+కు S వద్దు
      notes: want-with(కావాలి) word-never-changes(కావాలి) polite-ending(అండి)
      forms:
        - కావాలి → కావాలా
        - కావాలి → వద్దు
  sentences:
    liking-things.1:
      say: E నాకు=i+DATIVE | S చాక్లెట్=chocolate [ అంటే=TOPIC ] | C ఇష్టం=like@liked-thing-is-subject(ఇష్టం) .
      also: S E C
      not: నాకు > నేను / నన్ను / నాతో @experiencer-case(DATIVE)
    liking-things.2:
      say: E [ నీకు=you+DATIVE ] | S చీజ్=cheese | C ఇష్టమా=like+QUESTION@liked-thing-is-subject(ఇష్టం) ?
      also: S E C
      not: నీకు > నువ్వు / నిన్ను / నీలో @experiencer-case(DATIVE)
    liking-things.3:
      say: E నా=my కూతురికి=daughter+DATIVE | S కూరగాయలు=vegetable+PLURAL | C ఇష్టం=like@liked-thing-is-subject(ఇష్టం) | V లేదు=exist+not .
      also: S E C V
      not: కూతురికి > కూతురిని / కూతురితో / కూతురిలో @experiencer-case(DATIVE)
    liking-things.4:
      say: E మాకు=we+EXCLUSIVE+DATIVE | S ఈ=this రెస్టారెంట్=restaurant [ అంటే=TOPIC ] | C ఇష్టం=like@liked-thing-is-subject(ఇష్టం) .
      also: S E C
      not: మాకు > మేము / మమ్మల్ని @experiencer-case(DATIVE) / మనకు @inclusive-we(మనకు,మాకు)
    liking-things.5:
      say: E పిల్లలకు=child+PLURAL+DATIVE | S ఐస్‌క్రీమ్=ice-cream [ అంటే=TOPIC ] | C [ చాలా=very ] ఇష్టం=like>love@liked-thing-is-subject(ఇష్టం) .
      also: S E C
    wanting-and-ordering.1:
      say: E [ నాకు=i+DATIVE ] | S [ ఒక=INDEFINITE ] శాండ్‌విచ్=sandwich | V కావాలి=want@want-with(కావాలి) .
      also: S E V
      not: నాకు > నన్ను / నాతో / నాలో @experiencer-case(DATIVE)
    wanting-and-ordering.2:
      say: E [ మీకు=you:మీరు+POLITE+DATIVE ] | S చక్కెర=sugar | V కావాలా=want+QUESTION@want-with(కావాలి) ?
      also: S E V
      not: మీకు > మీరు / మిమ్మల్ని @experiencer-case(DATIVE) / నీకు @polite-you(మీరు)
    wanting-and-ordering.3:
      say: E ఆమెకు=she+DATIVE | S అన్నం=rice | V వద్దు=want+not@form-of-word(కావాలి,వద్దు) .
      also: S E V
      not: వద్దు > కావాలి కాదు / కావాలి లేదు @form-of-word(కావాలి,వద్దు) / వద్దు లేదు @single-negative(వద్దు)
    wanting-and-ordering.4:
      say: E [ నాకు=i+DATIVE ] | S [ ఒక=INDEFINITE ] సలాడ్=salad | V కావాలి=want | X అండి=POLITE>please@polite-ending(అండి) .
      also: S E V X
    wanting-and-ordering.5:
      say: E [ మాకు=we+EXCLUSIVE+DATIVE ] | S జ్యూస్=juice | V కావాలి=want@word-never-changes(కావాలి) | X అండి=POLITE>please@polite-ending(అండి) .
      also: S E V X
      not: మాకు > మేము / మమ్మల్ని @experiencer-case(DATIVE) / మనకు @inclusive-we(మనకు,మాకు)
    story.1:
      say: E సారాకు=sara+DATIVE | C ఆకలిగా=hungry | V ఉంది=be , | E2 ఆమెకు=she+DATIVE | S2 సూప్=soup | V2 కావాలి=want .
      clauses: 2=main
    story.2:
      say: S ఒమర్=omar | V వండాడు=cook+PAST , | L2 కానీ=but | S2 అతని=his సూప్=soup | C2 చాలా=very ఉప్పగా=salty | V2 ఉంది=be .
      clauses: 2=main
    story.3:
      say: E నీకు=you+DATIVE | S నా=my సూప్=soup | V నచ్చిందా=like:నచ్చడం+QUESTION ?
    story.4:
      say: E నాకు=i+DATIVE | S గిన్నె=bowl | V నచ్చింది=like:నచ్చడం .
    story.5:
      say: S ఒమర్=omar | O2 సూప్=soup | V2 రుచి_చూసి=taste-verb+CONVERB , | R రెస్టారెంట్‌కు=restaurant+DATIVE | V ఫోన్_చేశాడు=call+PAST .
    story.6:
      say: E మాకు=we+DATIVE | S ఒక=INDEFINITE పిజ్జా=pizza | V కావాలి=want | X అండి=POLITE>please .
    story.7:
      say: E వెయిటర్‌కు=waiter+DATIVE | S వాళ్ళ=their చిరునామా=address | T ముందే=already:ముందే | V తెలుసు=know .
  questions:
    - సారాకు ఏం నచ్చింది? | గిన్నె. | సూప్. | బ్రెడ్.
    - ఒమర్ ఏం ఆర్డర్ చేశాడు? | పిజ్జా. | సలాడ్. | అన్నం.

shopping:
  title: షాపింగ్
  patterns:
    what-kind:
      name: ఎలాంటిదో చెప్పడం
      shape: E+కు తెల్ల S కావాలి
      notes: adjective-before-noun word-never-changes(కొత్త)
      forms: కొత్త బూటు → కొత్త బూట్లు
    counting-and-amounts:
      name: సంఖ్యలు, పరిమాణాలు
      shape: S మూడు O+లు V
      notes: word-before-noun(మూడు) plural-form
      forms:
        - టమాటా → మూడు టమాటాలు
        - గుడ్డు → ఆరు గుడ్లు
        - దుకాణం → చాలా దుకాణాలు
  sentences:
    what-kind.1:
      say: E [ నాకు=i+DATIVE ] | S [ ఒక=INDEFINITE ] తెల్ల=white@adjective-before-noun చొక్కా=shirt | V కావాలి=want .
      also: S E V
      not: తెల్ల చొక్కా > చొక్కా తెల్ల @adjective-before-noun / తెల్లవి చొక్కా / తెల్లకు చొక్కా @word-never-changes(తెల్ల)
    what-kind.2:
      say: E నీనాకు=nina+DATIVE | S కొత్త=new@adjective-before-noun బూట్లు=shoe+PLURAL | V కావాలి=need .
      also: S E V
      not: కొత్త బూట్లు > బూట్లు కొత్త @adjective-before-noun / కొత్తలు బూట్లు / కొత్తది బూట్లు @word-never-changes(కొత్త)
    what-kind.3:
      say: E [ మీ=you:మీరు+POLITE దగ్గర=near@have-as-existence(దగ్గర) ] | S పెద్ద=big@adjective-before-noun పెట్టె=box | V ఉందా=exist+QUESTION>have ?
      also: S E V
    what-kind.4:
      say: E ఆమెకు=she+DATIVE | S [ ఆ=that ] ఎర్ర=red@adjective-before-noun గౌను=dress | C ఇష్టం=like .
      also: S E C
      not: ఎర్ర గౌను > గౌను ఎర్ర @adjective-before-noun / ఎర్రగా గౌను @form-needed(ATTRIBUTIVE) / ఎర్రవి గౌను @word-never-changes(ఎర్ర)
    what-kind.5:
      say: S అది=that:అది | C మంచి=good@adjective-before-noun ధర=price .
      also: C S
      not: మంచి ధర > ధర మంచి @adjective-before-noun / మంచిది ధర / మంచివి ధర @word-never-changes(మంచి)
    counting-and-amounts.1:
      say: S టామ్=tom | O మూడు=three@word-before-noun(మూడు) టమాటాలు=tomato+PLURAL@plural-form | V కొంటాడు=buy .
      also:
        - O S V
        - టామ్ టమాటాలు మూడు కొంటాడు.
      not: మూడు టమాటాలు > మూడు టమాటా @plural-form / ముగ్గురు టమాటాలు @word-for-this-sense(మూడు,ముగ్గురు) / మూడో టమాటాలు @word-for-this-sense(మూడు,మూడో)
    counting-and-amounts.2:
      say: E [ మనకు=we:మనం+INCLUSIVE+DATIVE ] | S ఆరు=six గుడ్లు=egg+PLURAL@plural-form | V కావాలి=need .
      also:
        - S E V
        - మనకు గుడ్లు ఆరు కావాలి.
      not: ఆరు గుడ్లు > ఆరు గుడ్డు @plural-form / ఆరుగురు గుడ్లు @word-for-this-sense(ఆరు,ఆరుగురు) / ఆరో గుడ్లు @word-for-this-sense(ఆరు,ఆరో)
    counting-and-amounts.3:
      say: E [ నాకు=i+DATIVE ] | S రెండు=two@word-before-noun(రెండు) నీళ్ళ=water+of సీసాలు=bottle+PLURAL | V కావాలి=want .
      also:
        - S E V
        - నాకు నీళ్ళ సీసాలు రెండు కావాలి.
    counting-and-amounts.4:
      say: P ఈ=this వీధిలో=street+in | S చాలా=many దుకాణాలు=store+PLURAL@plural-form | V ఉన్నాయి=exist .
      also:
        - S P V
        - ఈ వీధిలో దుకాణాలు చాలా ఉన్నాయి.
        - దుకాణాలు ఈ వీధిలో చాలా ఉన్నాయి.
      not: చాలా దుకాణాలు > చాలా దుకాణం @plural-form / చాలామంది దుకాణాలు @word-for-this-sense(చాలా,చాలామంది) / చాలా దుకాణంలు @form-of-word(దుకాణం,దుకాణాలు)
    counting-and-amounts.5:
      say: E నా=i దగ్గర=near@have-as-existence(దగ్గర) | S కొంచెం=a-little@word-before-noun(కొంచెం) డబ్బు=money | V ఉంది=exist>have .
      also:
        - S E V
        - నా దగ్గర డబ్బు కొంచెం ఉంది.
        - డబ్బు నా దగ్గర కొంచెం ఉంది.
    story.1:
      say: E లియోకు=leo+DATIVE | S కొత్త=new కోటు=coat | V కావాలి=want .
    story.2:
      say: S అతను=he , మియా=mia | P ఒక=INDEFINITE ఖరీదైన=expensive దుకాణంలో=store+in | V ఉన్నారు=be .
    story.3:
      say: S లియో=leo | O ఐదు=five నల్ల=black కోట్లు=coat+PLURAL , నాలుగు=four నీలం=blue కోట్లు=coat+PLURAL | V వేసుకుని_చూశాడు=try-on+PAST .
    story.4:
      say: E అతనికి=he+DATIVE | S ఈ=this కోట్లు=coat+PLURAL | V నచ్చలేదు=like:నచ్చడం+not .
    story.5:
      say: T తర్వాత=then | S అతను=he | P కుర్చీ=chair మీద=on | O ఒక=INDEFINITE గోధుమరంగు=brown కోటు=coat | V చూశాడు=see+PAST .
    story.6:
      say: E నాకు=i+DATIVE | S ఈ=this అందమైన=beautiful కోటు=coat | V కావాలి=want !
    story.7:
      say: X లియో=leo , | S అది=that:అది | C నీ=your పాత=old కోటు=coat .
  questions:
    - లియో ఎన్ని నల్ల కోట్లు వేసుకుని చూశాడు? | ఐదు. | నాలుగు. | రెండు.
    - లియోకు ఏ కోటు నచ్చింది? | అతని పాత కోటు. | నీలం కోటు. | మియా కోటు.

getting-to-know-you:
  title: పరిచయాలు
  patterns:
    asking-what-who:
      name: ఏమిటి, ఎవరు అని అడగడం
      shape:
        - S ఏం V ?
        - S ఏమిటి ?
        - S ఎవరు ?
      notes: question-word-in-place no-verb-be
      forms: ఎవరు → ఎవరికి
    asking-where-when:
      name: ఎక్కడ, ఎప్పుడు అని అడగడం
      shape:
        - S ఎక్కడ V ?
        - S ఎప్పుడు V ?
      notes: question-word-in-place verb-last
  sentences:
    asking-what-who.1:
      say: S [ నువ్వు=you ] | O ఏం=what:ఏం@question-word-in-place | V చదువుతున్నావు=study ?
      also: O V S
      not: చదువుతున్నావు > చదువుతున్నావా @word-not-needed(-ఆ) / చదువుతున్నాను / చదువుతున్నాడు @verb-agrees
    asking-what-who.2:
      say: S మీ=your:మీ+POLITE పేరు=name | C ఏమిటి=what@question-word-in-place ?
      also: C S
      not: ఏమిటి > ఎవరు @word-for-this-sense(ఏమిటి,ఎవరు) / ఏ @word-for-this-sense(ఏమిటి,ఏ) / ఏమిటి ఉంది @no-verb-be
    asking-what-who.3:
      say: S ఆ=that పొడవైన=tall మహిళ=woman | C ఎవరు=who@question-word-in-place ?
      also:
        - C S
        - పొడవైన ఆ మహిళ ఎవరు?
      not: ఎవరు > ఎవరిని / ఎవరికి @form-needed(NOMINATIVE) / ఎవరు ఉంది @no-verb-be
    asking-what-who.4:
      say: E ఈ=this మాటకు=word+DATIVE | S అర్థం=meaning>mean | C ఏమిటి=what@question-word-in-place ?
      also: (E C S / C E S)
    asking-what-who.5:
      say: E ఎవరికి=who+DATIVE@experiencer-case(DATIVE) | S సందేహం=doubt-noun>question | V ఉంది=exist>have ?
      also: S E V
      not: ఎవరికి > ఎవరు / ఎవరిని / ఎవరిది @experiencer-case(DATIVE)
    asking-where-when.1:
      say: S [ నువ్వు=you ] | P ఎక్కడ=where@question-word-in-place | V ఉంటావు=live:ఉండటం ?
      also: P (S V)
      not: ఎక్కడ ఉంటావు > ఎక్కడ ఉంటావా @word-not-needed(-ఆ) / ఎక్కడికి ఉంటావు @word-for-this-sense(ఎక్కడ,ఎక్కడికి) / ఎక్కడ ఉంటాను @verb-agrees
    asking-where-when.2:
      say: S పార్టీ=party | T ఎప్పుడు=when@question-word-in-place | V మొదలవుతుంది=start:మొదలవడం ?
      also: T (S V)
      not: మొదలవుతుంది > మొదలవుతుందా @word-not-needed(-ఆ) / మొదలవుతాయి / మొదలవుతాడు @verb-agrees
    asking-where-when.3:
      say: S టాయిలెట్=restroom | P ఎక్కడ=where@question-word-in-place | V [ ఉంది=be ] ?
      also: P (S V)
    asking-where-when.4:
      say: O గ్రంథాలయం=library | T ఎప్పుడు=when@question-word-in-place | V మూస్తారు=close@people-in-general-with(మూస్తారు) ?
      also: T (O V)
    asking-where-when.5:
      say: S మన=our:మన+INCLUSIVE అతిథులు=guest+PLURAL | P ఎక్కడ=where@question-word-in-place | V [ ఉన్నారు=be ] ?
      also: P (S V)
      not: ఉన్నారు > ఉన్నారా @word-not-needed(-ఆ) / ఉన్నాయి / ఉన్నాడు @verb-agrees
    story.1:
      say: S లియో=leo | P రైల్లో=train+in | M ఒక=INDEFINITE మహిళతో=woman+with | V మాట్లాడుతున్నాడు=talk .
    story.2:
      say: S మీరు=you:మీరు | P ఎక్కడ=where | V పనిచేస్తారు=work ?
    story.3:
      say: S నేను=i | P పాత=old వంతెన=bridge దగ్గర=near ఒక=INDEFINITE ఆఫీసులో=office+in | V పనిచేస్తాను=work .
    story.4:
      say: S మా=our>my చెల్లి=younger-sister కూడా=also | P అక్కడే=there+EMPHASIS | V పనిచేస్తుంది=work , | S2 వాళ్ళ=their>her బాస్=boss | C2 చాలా=very స్ట్రిక్ట్=strict:స్ట్రిక్ట్ !
      clauses: 2=main
    story.5:
      say: S మీ=your:మీ చెల్లి=younger-sister పేరు=name | C ఏమిటి=what ?
    story.6:
      say: S తన=her:తన పేరు=name | C మియా=mia .
    story.7:
      say: S ఆ=that చాలా=very స్ట్రిక్ట్=strict:స్ట్రిక్ట్ బాస్=boss | C నేనే=i+EMPHASIS .
  questions:
    - ఆఫీసు ఎక్కడ ఉంది? | వంతెన దగ్గర. | గ్రంథాలయం దగ్గర. | హోటల్ దగ్గర.
    - రైల్లో ఉన్న మహిళ ఎవరు? | మియా బాస్. | మియా డాక్టర్. | మియా పక్కింటావిడ.

in-town:
  title: ఊళ్ళో
  patterns:
    going-and-coming:
      name: ఒకచోటికి వెళ్ళడం, అక్కడి నుంచి రావడం
      shape:
        - S P+కు V
        - S P నుంచి V
      notes: destination-case(DATIVE) source-marker(నుంచి)
      forms:
        - ఆఫీసు → ఆఫీసుకు
        - బడి → బడికి
        - విమానాశ్రయం → విమానాశ్రయానికి
    giving-instructions:
      name: సూచనలు ఇవ్వడం
      shape:
        - O V+అండి
        - O V
        - O V+కు
      notes: command-form request-with(-అండి) negative-command-with(-కు)
      forms:
        - చూడు → చూడండి
        - తెరువు → తెరవండి
        - మర్చిపో → మర్చిపోకు
  sentences:
    going-and-coming.1:
      say: S టామ్=tom | P మార్కెట్‌కు=market+to@destination-case(DATIVE) | V వెళ్తాడు=go .
      also: P S V
      not: మార్కెట్‌కు > మార్కెట్‌ను / మార్కెట్‌తో @destination-case(DATIVE) / కు మార్కెట్ @word-after-noun(కు)
    going-and-coming.2:
      say: S ఈ=this రైలు=train | P పారిస్=paris నుంచి=from@source-marker(నుంచి) | V వస్తుంది=come .
      also: P S V
      not: పారిస్ నుంచి > నుంచి పారిస్ @word-after-noun(నుంచి) / పారిస్‌కు నుంచి / పారిస్‌ను నుంచి @postposition-takes-case(నుంచి,OBLIQUE)
    going-and-coming.3:
      say: S ఈ=this బస్సు=bus | P విమానాశ్రయానికి=airport+to@destination-case(DATIVE) | V వెళ్తుందా=go+QUESTION ?
      also: P S V
      not: విమానాశ్రయానికి > విమానాశ్రయాన్ని / విమానాశ్రయంతో / విమానాశ్రయంగా @destination-case(DATIVE)
    going-and-coming.4:
      say: S [ మేము=we+EXCLUSIVE ] | T ప్రతి=every శనివారం=saturday | P బీచ్‌కు=beach+to@destination-case(DATIVE) | V వెళ్తాం=go .
      also: (S T P) V
    going-and-coming.5:
      say: S [ నేను=i ] | P స్టేషన్=station నుంచి=from@source-marker(నుంచి) | Pb ఆఫీసుకు=office+to | M నడిచి=walk+CONVERB | V వెళ్తాను=go>walk .
      also: (S P Pb M) V
    giving-instructions.1:
      say: X [ దయచేసి=please ] | O తలుపు=door | V తెరవండి=open+IMPERATIVE+POLITE@request-with(-అండి) .
      also: (O X V / O V , X)
      not: తెరవండి > తెరువు @form-matches-listener / తెరిచి / తెరవడం @command-form
    giving-instructions.2:
      say: P మలుపు=corner:మలుపు దగ్గర=at | Pb కుడివైపు=right-direction | V తిరగండి=turn+IMPERATIVE+POLITE@request-with(-అండి) .
      also:
        - Pb P V
        - P V Pb
      not: తిరగండి > తిరుగు @form-matches-listener / తిరిగి / తిరగడం @command-form
    giving-instructions.3:
      say: O మ్యాప్=map | V చూడు=look+IMPERATIVE@command-form .
      not: చూడు > చూడండి @form-matches-listener / చూసి / చూడటం @command-form
    giving-instructions.4:
      say: O [ నీ=your ] టికెట్=ticket | V మర్చిపోకు=forget+not+IMPERATIVE@negative-command-with(-కు) !
      not: మర్చిపోకు > మర్చిపో కాదు / మర్చిపో లేదు / మర్చిపోని @negative-command-with(-కు)
    giving-instructions.5:
      say: X [ దయచేసి=please ] | P ఇక్కడ=here | V వేచి_ఉండండి=wait:వేచి_ఉండటం+IMPERATIVE+POLITE@request-with(-అండి) .
      also: (P X V / P V , X)
    story.1:
      say: S మియా=mia | M టామ్=tom కుక్కతో=dog+with | P పార్కుకు=park+to | V వెళ్ళింది=go+PAST .
    story.2:
      say: S ఆమె=she | O2 ఇంటి=home దారి=way-route | V2 మర్చిపోయి=forget+CONVERB , | R టామ్‌కు=tom+DATIVE | V ఫోన్_చేసింది=call+PAST .
    story.3:
      say: V కంగారుపడకు=worry+not+IMPERATIVE , | P2 కుక్క=dog వెనకాలే=behind:వెనకాల | V2 వెళ్ళు=go+IMPERATIVE>follow .
      clauses: 2=main
    story.4:
      say: S కుక్క=dog | P పార్కు=park నుంచి=from | Pb మార్కెట్‌కు=market+to | V పరిగెత్తింది=run+PAST .
    story.5:
      say: P అక్కడ=there | S కుక్క=dog | V2 కూర్చుని=sit+CONVERB , | Pb ఒక=INDEFINITE పెద్ద=big ఎముక=bone వైపు=toward | V చూసింది=look+PAST .
    story.6:
      say: S మియా=mia | T2 పది=ten నిమిషాలు=minute+PLURAL | V2 ఎదురుచూసి=wait+CONVERB , | T తర్వాత=then | O ఆ=that ఎముక=bone | V కొన్నది=buy+PAST .
    story.7:
      say: T ఇప్పుడు=now | E కుక్కకు=dog+DATIVE | S ఇంటి=home దారి=way-route | V గుర్తొచ్చింది=remember+PAST !
  questions:
    - కుక్క ఎక్కడికి పరిగెత్తింది? | మార్కెట్‌కు. | స్టేషన్‌కు. | బీచ్‌కు.
    - మియా ఏం కొన్నది? | ఎముక. | మ్యాప్. | టికెట్.

free-time:
  title: తీరిక సమయం
  patterns:
    being-able:
      name: ఏం చేయగలరో చెప్పడం
      shape:
        - S O V+గలను
        - S O V+లేను
      notes: ability-with(-గల-) verb-agrees negative-in-verb
      forms:
        - ఈదడం → ఈదగలను, ఈదలేను
        - పాడటం → పాడగలడు, పాడలేడు
        - రావడం → రాగలం, రాలేం
    how-often:
      name: ఎంత తరచుగానో చెప్పడం
      shape:
        - S తరచుగా V
        - S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - రోజు → రోజూ
        - వారం → వారానికి ఒకసారి
  sentences:
    being-able.1:
      say: S [ నేను=i ] | V ఈదగలను=swim+can@ability-with(-గల-) .
      not: ఈదగలను > ఈదగలడు / ఈదగలవు / ఈదగలదు @verb-agrees
    being-able.2:
      say: S ఒమర్=omar | O గిటార్=guitar | V వాయించగలడు=play-music+can@ability-with(-గల-) .
      also: O S V
      not: వాయించగలడు > వాయించగలదు @verb-agrees-gender / వాయించగలను @verb-agrees / ఆడగలడు @word-for-this-sense(వాయించడం,ఆడటం)
    being-able.3:
      say: S [ నువ్వు=you ] | V డాన్స్=dance చేయగలవా=do+can+QUESTION@ability-with(-గల-) ?
      also: డాన్స్ నువ్వు చేయగలవా?
      not: చేయగలవా > చేయగలనా / చేయగలడా / చేయగలదా @verb-agrees
    being-able.4:
      say: S మా=our>my నాన్న=father | V పాడలేరు=sing+can+not+HONORIFIC@negative-in-verb .
      not: పాడలేరు > పాడగలరు కాదు / పాడగలరు లేదు @negative-in-verb / పాడలేను @verb-agrees
    being-able.5:
      say: S [ మేము=we+EXCLUSIVE ] | T రేపు=tomorrow | V రాగలం=come+can@ability-with(-గల-) .
      also: T S V
    how-often.1:
      say: S లియో=leo | T తరచుగా=often | V ప్రయాణం_చేస్తాడు=travel@present-for-habit .
      also: T S V
      not: తరచుగా > తరచులో / తరచుకు / తరచైన @form-needed(ADVERBIAL)
    how-often.2:
      say: S [ నేను=i ] | T రోజూ=day+every | V చదువుతాను=read@present-for-habit .
      also: T S V
      not: చదువుతాను > చదువుతుంది / చదువుతారు @verb-agrees / చదవడం @present-for-habit
    how-often.3:
      say: S [ మేము=we+EXCLUSIVE ] | T అప్పుడప్పుడు=sometimes@doubling | O పాత=old సినిమాలు=movie+PLURAL | V చూస్తాం=watch .
      also: (S T O) V
    how-often.4:
      say: S [ ఆమె=she ] | P కారులో=car+in | T ఎప్పుడూ=always | O సంగీతం=music | V వింటుంది=listen@present-for-habit .
      also: (S P T O) V
    how-often.5:
      say: S [ వాళ్ళు=they ] | T వారానికి=week+DATIVE@time-case(DATIVE) ఒకసారి=once | O టెన్నిస్=tennis | V ఆడతారు=play .
      also: (S T O) V
      not: వారానికి > వారాన్ని / వారంతో / వారాలు @time-case(DATIVE)
    story.1:
      say: S నీనా=nina | T తరచుగా=often | P నదికి=river+to | V వెళ్తుంది=go , | L2 కానీ=but | S2 ఆమె=she | V2 ఈదలేదు=swim+can+not .
      clauses: 2=main
    story.2:
      say: S సిల్వా_గారు=mr-silva | T రోజూ=day+every ఉదయం=morning | P అక్కడ=there | V ఈదుతారు=swim+HONORIFIC .
    story.3:
      say: S మీరు=you:మీరు | R నాకు=i+DATIVE | V నేర్పగలరా=teach+can+QUESTION ?
    story.4:
      say: "X సరే=yes:సరే , | L కానీ=but | E నాకు=i+DATIVE కూడా=also | S సహాయం=help-noun | V కావాలి=need : | S2 నేను=i | O2 ఫోటోలు=photo+PLURAL | V2 పంపలేను=send+can+not ."
      clauses: 2=main
    story.5:
      say: S వాళ్ళు=they | T ప్రతి=every శనివారం=saturday | M కలిసి=together | V సాధన_చేస్తారు=practice-verb .
    story.6:
      say: T ఇప్పుడు=now | S నీనా=nina | V ఈదగలదు=swim+can .
    story.7:
      say: L ఇక=and:ఇక | S సిల్వా_గారు=mr-silva | T రోజూ=day+every | O తన=his:తన పిల్లి=cat ఫోటోలు=photo+PLURAL ఇరవై=twenty | V పంపుతారు=send+HONORIFIC !
  questions:
    - నీనా, సిల్వా గారు ఎప్పుడెప్పుడు కలిసి సాధన చేస్తారు? | ప్రతి శనివారం. | రోజూ ఉదయం. | ప్రతి ఆదివారం.
    - సిల్వా గారి ఫోటోల్లో ఏముంటుంది? | ఆయన పిల్లి. | ఆయన తోట. | నది.
