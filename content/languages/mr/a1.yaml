first-sentences:
  title: पहिली वाक्ये
  patterns:
    who-does-what:
      name: कोण काय करतो
      shape: S O V
      notes: subject-first object-before-verb verb-agrees verb-agrees-gender
      forms:
        - मी → बोलतो, बोलते
        - तो → बोलतो
        - ती → बोलते
        - ते → बोलतात
    who-someone-is:
      name: ओळख सांगणे
      shape: S C आहे
      notes: be-for-identity(आहे) complement-before-verb verb-agrees
      forms:
        - मी, तो, ती → आहे
        - तू → आहेस
        - आम्ही, आपण → आहोत
        - तुम्ही → आहात
        - ते → आहेत
  sentences:
    who-does-what.1:
      say: S मिया=mia | O चहा=tea | V पिते=drink+FEMININE@verb-agrees-gender .
      also: O S V
      not: पिते > पितो @verb-agrees-gender / पितात / पिणे @verb-agrees
    who-does-what.2:
      say: S मी=i | O इंग्रजी=english | V बोलतो=speak+MASCULINE@verb-agrees-gender .
      also: O S V
      not: बोलतो > बोलतोस / बोलतात / बोलणे @verb-agrees
    who-does-what.3:
      say: E आपल्याला=we:आपण+INCLUSIVE+DATIVE@experiencer-case(DATIVE) | S टॅक्सी=taxi | V हवी=need@liked-thing-is-subject(हवी) [ आहे=AUXILIARY ] .
      also: S E V
    who-does-what.4:
      say: S उमर=omar | O ब्रेड=bread | V [ विकत=buy ] घेतो=buy+PART@verb-agrees-gender .
      also: O S V
      not: घेतो > घेते @verb-agrees-gender / घेतोस / घेणे @verb-agrees
    who-does-what.5:
      say: S मुलं=child+PLURAL | O सफरचंदं=apple+PLURAL | V खातात=eat+PLURAL@verb-agrees .
      also: O S V
      not: खातात > खातो / खाते / खाणे @verb-agrees
    who-someone-is.1:
      say: S सारा=sara | C डॉक्टर=doctor | V आहे=be@be-for-identity(आहे) .
      not: आहे > आहेस / आहोत / असणे @verb-agrees
    who-someone-is.2:
      say: S मी=i | C विद्यार्थिनी=student+FEMININE | V आहे=be@verb-agrees .
      not: आहे > आहेस / आहेत / आहात @verb-agrees
    who-someone-is.3:
      say: S तो=he | C शिक्षक=teacher | V आहे=be@be-for-identity(आहे) .
    who-someone-is.4:
      say: S आपण=we:आपण+INCLUSIVE@inclusive-we(आपण,आम्ही) | C शेजारी=neighbor | V आहोत=be@verb-agrees .
      not: आहोत > आहे / आहेस / आहेत @verb-agrees
    who-someone-is.5:
      say: S [ तू=you ] | C चित्रकार=artist | V आहेस=be@verb-agrees !
      also: C V S
      not: आहेस > आहोत / आहेत / आहात @verb-agrees
    story.1:
      say: S टॉम=tom आणि=and मिया=mia | C शेजारी=neighbor | V आहेत=be .
    story.2:
      say: S टॉम=tom | O मासा=fish | V शिजवतो=cook .
    story.3:
      say: S मिया=mia | O खिडकी=window | V उघडते=open .
    story.4:
      say: S एक=INDEFINITE मांजर=cat | O मासा=fish | V चोरते=steal !
    story.5:
      say: S टॉम=tom आणि=and मिया=mia | V हसतात=laugh .
    story.6:
      say: S ते=they | O ब्रेड=bread | V खातात=eat .
    story.7:
      say: T आता=now | S ते=they | C मित्र=friend | V आहेत=be .
  questions:
    - खिडकी कोण उघडतं? | मिया. | टॉम. | मांजर.
    - टॉम आणि मिया काय खातात? | ब्रेड. | मासा. | सफरचंदं.

daily-life:
  title: रोजचे जीवन
  patterns:
    saying-when:
      name: वेळ सांगणे
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-first present-for-habit
      forms:
        - सकाळ → सकाळी
        - रात्र → रात्री
        - रविवार → रविवारी
        - नऊ → नऊ वाजता
    saying-where:
      name: ठिकाण सांगणे
      shape: S P V
      notes: place-before-verb postposition-takes-case(जवळ,OBLIQUE)
      forms:
        - बाग → बागेत
        - टेबल → टेबलावर
        - पलंग → पलंगाखाली
        - घर → घरी
  sentences:
    saying-when.1:
      say: S नीना=nina | T सकाळी=morning+in@time-case(LOCATIVE) | V धावते=run .
      also: T S V
      not: सकाळी > सकाळ / सकाळवर / सकाळमध्ये @form-of-word(सकाळ,सकाळी)
    saying-when.2:
      say: S मी=i | T आज=today | V काम=work करते=work+PART@light-verb(करणे) [ आहे=AUXILIARY ] .
      also: T S V
    saying-when.3:
      say: S बँक=bank | T नऊ=nine वाजता=oclock+at@time-marker(वाजता) | V उघडते=open .
      also: T S V
      not: नऊ वाजता > वाजता नऊ @word-before-word(नऊ,वाजता) / नऊ वाजले / नऊ वाजणे @time-marker(वाजता)
    saying-when.4:
      say: S आम्ही=we+EXCLUSIVE@inclusive-we(आपण,आम्ही) | T [ दर=every ] रविवारी=sunday+on@time-case(LOCATIVE) | O फुटबॉल=soccer | V खेळतो=play .
      also: (S T O) V
      not: रविवारी > रविवारवर / रविवारात / रविवारचा @form-of-word(रविवार,रविवारी)
    saying-when.5:
      say: S तो=he | T रात्री=night+at@time-case(LOCATIVE) | V लिहितो=write .
      also: T S V
      not: रात्री > रात्र / रात्रवर / रात्रला @form-of-word(रात्र,रात्री)
    saying-where.1:
      say: S सारा=sara | P हॉस्पिटलमध्ये=hospital+in@place-marker(मध्ये) | V काम=work करते=work+PART .
      also: P S V
      not: हॉस्पिटलमध्ये > मध्ये हॉस्पिटल @word-after-noun(मध्ये) / हॉस्पिटल / हॉस्पिटलने @place-marker(मध्ये)
    saying-where.2:
      say: S मी=i | P नदीजवळ=river+near@word-after-noun(जवळ) | V राहते=live .
      also: P S V
      not: नदीजवळ > जवळ नदी @word-after-noun(जवळ) / नदी / नदीचा @place-marker(जवळ)
    saying-where.3:
      say: S किल्ल्या=key+PLURAL | P टेबलावर=table+on@postposition-takes-case(वर,OBLIQUE) | V आहेत=be .
      also: P S V
    saying-where.4:
      say: S मांजर=cat | P पलंगाखाली=bed+under@postposition-takes-case(खाली,OBLIQUE) | V झोपते=sleep .
      also: P S V
      not: पलंगाखाली > खाली पलंग @word-after-noun(खाली) / पलंगखाली @postposition-takes-case(खाली,OBLIQUE) / पलंग @word-needed(खाली)
    saying-where.5:
      say: S आम्ही=we+EXCLUSIVE | P घरी=home+at@location-case(LOCATIVE) | V आहोत=be .
      also: (S P-V)
      not: घरी > घर / घरा / घरने @location-case(LOCATIVE)
    story.1:
      say: S उमर=omar | P शाळेत=school+in | V काम=work करतो=work+PART .
    story.2:
      say: T आज=today | S तो=he | Tb उशिरा=late-adv | V उठतो=wake-up .
    story.3:
      say: S तो=he | P बसमध्ये=bus+in | O नाश्ता=breakfast | V करतो=do>eat .
    story.4:
      say: T आठ=eight वाजता=oclock+at | S तो=he | P वर्गात=classroom+in | V असतो=be .
    story.5:
      say: L पण=but | S मुलं=child+PLURAL | P तिथे=there | V नसतात=be+not .
    story.6:
      say: T नऊ=nine वाजता=oclock+at | S सारा=sara | V फोन=call करते=call+PART .
    story.7:
      say: X उमर=omar , | T आज=today | S सुट्टी=holiday | V आहे=be !
  questions:
    - उमर नाश्ता कुठे करतो? | बसमध्ये. | घरी. | शाळेत.
    - सारा कधी फोन करते? | नऊ वाजता. | आठ वाजता. | रात्री.

yes-and-no:
  title: हो आणि नाही
  patterns:
    saying-no:
      name: नकार सांगणे
      shape:
        - S O V+त नाही
        - S C नाही
      notes: negation-with(नाही) negative-verb(नाही)
      forms:
        - खातो, खाते → खात नाही
        - आहे → नाही
        - आहेत → नाहीत
    yes-no-questions:
      name: हो की नाही ते विचारणे
      shape: S O V का ?
      notes: question-with(का) question-particle-last(का)
      forms:
        - थांबते → थांबते का?
        - आहे → आहे का?
  sentences:
    saying-no.1:
      say: S मी=i | O मांस=meat | V खात=eat | X नाही=not@negation-with(नाही) .
      also: (S O) (V X)
      not: खात नाही > खाते नाही / खाणे नाही @verb-form-before(नाही,PARTICIPLE) / खात नको @negation-with(नाही)
    saying-no.2:
      say: S मिया=mia | O कॉफी=coffee | V पीत=drink | X नाही=not@negation-with(नाही) .
      also: (S O) (V X)
      not: पीत नाही > पिते नाही @verb-form-before(नाही,PARTICIPLE) / पीत नको / पीत न @negation-with(नाही)
    saying-no.3:
      say: Xb माफ_करा=sorry , | E [ मला=i+DATIVE@experiencer-case(DATIVE) ] | V समजत=understand | X नाही=not@negation-with(नाही) .
      also:
        - Xb , E (V X)
        - E (V X) , Xb
    saying-no.4:
      say: S आम्ही=we+EXCLUSIVE | C पर्यटक=tourist | V नाही=be+not@negative-verb(नाही) .
      also: आम्ही पर्यटक नाही आहोत.
      not: नाही > न आहोत @negative-verb(नाही) / नको @negation-with(नाही) / नाहीस @verb-agrees
    saying-no.5:
      say: S फोन=phone | P बॅगेत=bag+in | V नाही=be+not@negative-verb(नाही) .
      also:
        - P S V
        - फोन बॅगेत नाही आहे.
        - बॅगेत फोन नाही आहे.
      not: नाही > न आहे @negative-verb(नाही) / नका @negation-with(नाही) / नाहीस @verb-agrees
    yes-no-questions.1:
      say: S [ तुम्ही=you:तुम्ही+POLITE@polite-you(तुम्ही) ] | O इंग्रजी=english | V बोलता=speak | X [ का=QUESTION@question-with(का) ] ?
      also:
        - O S V X
        - O V X S
      not: बोलता का > बोलतोस का / बोलतो का @verb-agrees / बोलता कोण @question-with(का)
    yes-no-questions.2:
      say: E [ तुला=you+DATIVE ] | S मदत=help-noun | V हवी=need [ आहे=AUXILIARY ] | X [ का=QUESTION@question-with(का) ] ?
      also:
        - S V X E
        - S E V X
      not: तुला > तू / तुझा / तुझ्या @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: S ट्रेन=train | P इथे=here | V थांबते=stop | X [ का=QUESTION@question-with(का) ] ?
      also:
        - P S V X
        - S V X P
        - P V X S
      not: थांबते का > थांबते कोण @question-with(का) / थांबत का / थांबणे का @verb-agrees
    yes-no-questions.4:
      say: S लिओ=leo | P हॉटेलमध्ये=hotel+in | V आहे=be | X [ का=QUESTION@question-with(का) ] ?
      also:
        - P S V X
        - S V X P
      not: आहे का > आहे किती @question-with(का) / आहोत का / असणे का @verb-agrees
    yes-no-questions.5:
      say: E त्यांना=they+DATIVE | S पत्ता=address | V माहीत=know आहे=know+PART | X [ का=QUESTION@question-with(का) ] ?
      also:
        - S E V X
        - S V X E
    story.1:
      say: S मांजर=cat | V खात=eat | X नाही=not | L2 आणि=and | S2 सिल्वा_काका=mr-silva | R2 साराला=sara+to | V2 फोन=call करतात=call+PART+HONORIFIC .
      clauses: 2=main
    story.2:
      say: E मांजरीला=cat+DATIVE | S औषधाची=medicine+of गरज=necessity>need | V आहे=be>need | X का=QUESTION ?
    story.3:
      say: Xb माफ_करा=sorry , | E मला=i+DATIVE | V माहीत=know | X नाही=not .
    story.4:
      say: T संध्याकाळी=evening+in | S सारा=sara | O टॉमला=tom+OBJECT आणि=and मांजरीला=cat+OBJECT | P बागेत=garden+in | V पाहते=see .
    story.5:
      say: X टॉम=tom , | S तू=you | R मांजरीला=cat+to | V खायला=feed घालतोस=feed+PART | Xb का=QUESTION ?
    story.6:
      say: X हो=yes , | L आणि=and | S मियासुद्धा=mia+also | R मांजरीला=cat+to | V खायला=feed घालते=feed+PART .
    story.7:
      say: X सिल्वा_काका=mr-silva , | E मांजरीला=cat+DATIVE | S डॉक्टरची=doctor+of गरज=necessity>need | V नाही=be+not !
  questions:
    - सारा मांजरीला कुठे पाहते? | बागेत. | पलंगाखाली. | नदीजवळ.
    - मांजरीला कोण खायला घालतं? | टॉम आणि मिया. | सारा आणि उमर. | लिओ आणि नीना.

family:
  title: कुटुंब
  patterns:
    having-something:
      name: आपल्याकडे काय आहे ते सांगणे
      shape:
        - E+कडे S आहे
        - E+ला S आहे
      notes: have-as-existence(आहे) experiencer-first
      forms:
        - गाडी → माझ्याकडे गाडी आहे
        - भाऊ → मला भाऊ आहे
    whose-it-is:
      name: कोणाचे आहे ते सांगणे
      shape: S …+चा C आहे
      notes: owner-before-thing possessive-agrees
      forms:
        - नवरा → साराचा नवरा
        - आई → साराची आई
        - घर → साराचं घर
        - मी → माझा, माझी, माझं
  sentences:
    having-something.1:
      say: E टॉमकडे=tom+at | S [ एक=INDEFINITE ] कुत्रा=dog | V आहे=be>have@have-as-existence(आहे) .
      also: S E V
      not: टॉमकडे > टॉमने / टॉममध्ये @have-as-existence(कडे) / कडे टॉम @word-after-noun(कडे)
    having-something.2:
      say: E मला=i+DATIVE@experiencer-case(DATIVE) | S [ एक=INDEFINITE ] मोठा_भाऊ=older-brother | V आहे=be>have .
      not: मला > माझ्या / माझ्यावर / माझ्यात @experiencer-case(DATIVE)
    having-something.3:
      say: E तुम्हाला=you:तुम्ही+DATIVE@experiencer-case(DATIVE) | S मुलं=child+PLURAL | V आहेत=be>have | X [ का=QUESTION ] ?
      also: S V X E
      not: तुम्हाला > तुम्ही / तुमच्या / तुमचा @experiencer-case(DATIVE)
    having-something.4:
      say: E त्यांना=they+DATIVE@experiencer-case(DATIVE) | S [ एक=INDEFINITE ] मुलगी=daughter | V आहे=be>have .
    having-something.5:
      say: E आमच्याकडे=we+at | S गाडी=car | V नाही=be+not>have+not@absence-with(नाही) .
      also: S E V
      not: आमच्याकडे > आम्ही / आमच्या @have-as-existence(कडे) / आम्हीकडे @postposition-takes-case(कडे,OBLIQUE)
    whose-it-is.1:
      say: S हे=this | C माझं=my+NEUTER@possessive-agrees कुटुंब=family | V आहे=be .
      also:
        - S V C
        - हे कुटुंब माझं आहे.
      not: माझं > माझा / माझी / माझ्या @possessive-agrees
    whose-it-is.2:
      say: S उमर=omar | C साराचा=sara+of@possessive-agrees नवरा=husband | V आहे=be .
      also: C S V
      not: साराचा > साराची / साराचं @possessive-agrees / सारा @possession-with(चा)
    whose-it-is.3:
      say: S ही=this | C तुझी=your+FEMININE@possessive-agrees छत्री=umbrella | V आहे=be | X [ का=QUESTION ] ?
      also: ही छत्री तुझी आहे का?
      not: तुझी > तुझा / तुझं @possessive-agrees / तू @owner-case(GENITIVE)
    whose-it-is.4:
      say: S तिची=her@possessive-agrees आई=mother | C नर्स=nurse | V आहे=be .
      not: तिची > तिचा / तिचं / तिचे @possessive-agrees
    whose-it-is.5:
      say: E आमच्या=our आईवडिलांचं=parent+of@possessive-agrees | S [ एक=INDEFINITE ] शेत=farm | V आहे=be>have .
    story.1:
      say: E मियाला=mia+DATIVE | P सिल्वा_काकांच्या=mr-silva+of पुस्तकात=book+in | S एक=INDEFINITE फोटो=photo | V सापडतो=find .
    story.2:
      say: P फोटोत=photo+in | S एक=INDEFINITE तरुण=young माणूस=man | Pb मोटारसायकलवर=motorcycle+on | V आहे=be .
    story.3:
      say: S हा=this | C तुमचा=your:तुमचा मुलगा=son | V आहे=be | X का=QUESTION ?
    story.4:
      say: X नाही=no , | S तो=that | C मीच=i+EMPHASIS | V आहे=be !
    story.5:
      say: S मोटारसायकल=motorcycle | P माझ्या=my गॅरेजमध्ये=garage+in | V आहे=be | L2 आणि=and | S2 किल्ली=key | E2 माझ्याकडे=i+at | V2 आहे=be>have .
      clauses: 2=main
    story.6:
      say: T आज=today | E तुम्हाला=you:तुम्ही+DATIVE | S वेळ=time | V आहे=be>have | X का=QUESTION ?
    story.7:
      say: T दुपारी=afternoon+in | E शेजाऱ्यांना=neighbor+PLURAL+DATIVE | S मिया=mia आणि=and सिल्वा_काका=mr-silva | P मोटारसायकलवर=motorcycle+on | V दिसतात=see:दिसणे !
  questions:
    - मियाला फोटो कुठे सापडतो? | पुस्तकात. | बॅगेत. | गॅरेजमध्ये.
    - फोटोतला माणूस कोण आहे? | सिल्वा काका. | सिल्वा काकांचा मुलगा. | साराचा नवरा.

at-home:
  title: घरात
  patterns:
    describing-things:
      name: एखादी गोष्ट कशी आहे ते सांगणे
      shape: S C आहे
      notes: complement-before-verb verb-agrees
      forms: घर लहान आहे → घरं लहान आहेत
    what-is-there:
      name: कुठे काय आहे ते सांगणे
      shape:
        - P S आहे
        - P S नाही
      notes: place-first existence-with(आहे) absence-with(नाही)
      forms:
        - आहे → आहेत
        - नाही → नाहीत
  sentences:
    describing-things.1:
      say: S स्वयंपाकघर=kitchen | C लहान=small | V आहे=be@verb-agrees .
      not: आहे > आहेत / आहेस / आहोत @verb-agrees
    describing-things.2:
      say: S पाणी=water | C थंड=cold@word-never-changes(थंड) | V आहे=be .
      not: थंड > थंडी / थंडा / थंडे @word-never-changes(थंड)
    describing-things.3:
      say: S तुमचं=your:तुमचा घर=house | C सुंदर=beautiful@word-never-changes(सुंदर) | V आहे=be !
      also: C V S
      not: आहे > आहात / आहेत / आहेस @verb-agrees
    describing-things.4:
      say: S टॉवेल=towel | C स्वच्छ=clean | V आहेत=be+PLURAL@verb-agrees | X [ का=QUESTION ] ?
    describing-things.5:
      say: S मी=i | C खूप=very थकलेली=tired+FEMININE@adjective-agrees | V आहे=be .
      also: C V S
      not: थकलेली > थकलेला / थकलेलं / थकलेल्या @adjective-agrees
    what-is-there.1:
      say: P बागेत=garden+in | S [ एक=INDEFINITE ] झाड=tree | V आहे=exist@existence-with(आहे) .
      also: S P V
      not: बागेत > बाग / बागे @location-case(LOCATIVE) / बागत @postposition-takes-case(त,OBLIQUE)
    what-is-there.2:
      say: P फळीवर=shelf+on | S कप=cup | V आहेत=exist+PLURAL@existence-with(आहेत) .
      also: S P V
      not: आहेत > आहोत / आहात / आहेस @verb-agrees
    what-is-there.3:
      say: P बाथरूममध्ये=bathroom+in | S शॉवर=shower | V आहे=exist@existence-with(आहे) | X [ का=QUESTION ] ?
      also:
        - S P V X
        - S V X P
    what-is-there.4:
      say: P फ्रिजमध्ये=fridge+in | S दूध=milk | V नाही=exist+not@absence-with(नाही) .
      also:
        - S P V
        - फ्रिजमध्ये दूध नाही आहे.
        - दूध फ्रिजमध्ये नाही आहे.
      not: नाही > न आहे / नका @absence-with(नाही) / नाहीत @verb-agrees
    what-is-there.5:
      say: P माझ्या=my+OBLIQUE खोलीत=room+in | S [ एक=INDEFINITE ] उंदीर=mouse | V आहे=exist@existence-with(आहे) !
      also: S (P V)
      not: माझ्या > माझी / माझं / मी @form-of-word(माझा,माझ्या)
    story.1:
      say: S मियाचा=mia+of फ्लॅट=apartment | C छान=nice | V आहे=be , | L2 पण=but | P2 तिथे=there | S2 खुर्च्या=chair+PLURAL | V2 नाहीत=exist+not .
      clauses: 2=main
    story.2:
      say: T आज=today | S तिचा=her वाढदिवस=birthday | V आहे=be | L2 आणि=and | S2 ती=she | C2 एकटी=alone | V2 आहे=be .
      clauses: 2=main
    story.3:
      say: T संध्याकाळी=evening+in | E तिला=she+DATIVE | S एक=INDEFINITE आवाज=noise | V ऐकू=hear येतो=hear+PART .
    story.4:
      say: P दारात=door+at | S लोक=people | V आहेत=exist !
    story.5:
      say: S ते=they | C तिचे=her शेजारी=neighbor | V आहेत=be .
    story.6:
      say: S टॉम=tom | O केक=cake | V आणतो=bring | L2 आणि=and | S2 प्रत्येक_जण=everyone | O2 एक=one खुर्ची=chair | V2 आणतो=bring .
      clauses: 2=main
    story.7:
      say: T आता=now | S फ्लॅट=apartment | C भरलेला=full | V आहे=be | L2 आणि=and | S2 मिया=mia | C2 खूश=happy | V2 आहे=be .
      clauses: 2=main
  questions:
    - दारात कोण आहे? | मियाचे शेजारी. | मियाचे आईवडील. | मियाचा मोठा भाऊ.
    - प्रत्येक जण काय आणतो? | खुर्ची. | कप. | पुस्तक.

food:
  title: खाणेपिणे
  patterns:
    liking-things:
      name: आवड सांगणे
      shape: E+ला S V
      notes: experiencer-case(DATIVE) liked-thing-is-subject(आवडणे)
      forms:
        - चहा → आवडतो
        - कॉफी → आवडते
        - दूध → आवडतं
        - भाज्या → आवडतात
    wanting-and-ordering:
      name: काय हवे ते सांगणे आणि मागवणे
      shape:
        - E+ला S हवा आहे
        - E+ला S नको
        - R जरा O द्या
      notes: want-with(हवा) liked-thing-is-subject(हवा) negation-with(नको)
      forms:
        - भात → हवा
        - साखर → हवी
        - पाणी → हवं
  sentences:
    liking-things.1:
      say: E मला=i+DATIVE@experiencer-case(DATIVE) | S चॉकलेट=chocolate | V आवडतं=like@liked-thing-is-subject(आवडणे) .
      also: S E V
      not: मला > मी / माझा / माझ्या @experiencer-case(DATIVE)
    liking-things.2:
      say: E [ तुला=you+DATIVE ] | S चीज=cheese | V आवडतं=like@liked-thing-is-subject(आवडणे) | X [ का=QUESTION ] ?
      also: S (E V-X)
      not: आवडतं > आवडतेस / आवडतोस / आवडता @liked-thing-is-subject(आवडणे)
    liking-things.3:
      say: E माझ्या=my मुलीला=daughter+DATIVE@experiencer-case(DATIVE) | S भाज्या=vegetable+PLURAL | V आवडत=like | X नाहीत=not+PLURAL .
      also: (E S) (V X)
    liking-things.4:
      say: E आम्हाला=we+DATIVE | S हे=this रेस्टॉरंट=restaurant | V आवडतं=like@liked-thing-is-subject(आवडणे) .
      also: S E V
      not: आवडतं > आवडतो / आवडता / आवडतोस @liked-thing-is-subject(आवडणे)
    liking-things.5:
      say: E मुलांना=child+PLURAL+DATIVE@experiencer-case(DATIVE) | S आइस्क्रीम=ice-cream | V [ खूप=very>love ] आवडतं=like>love .
      also: S E V
      not: मुलांना > मुलं / मुलांनी / मुलांच्या @experiencer-case(DATIVE)
    wanting-and-ordering.1:
      say: E मला=i+DATIVE | S [ एक=INDEFINITE ] सँडविच=sandwich | V हवं=want@want-with(हवं) [ आहे=AUXILIARY ] .
      also: S E V
      not: मला > मी / माझी / माझ्या @experiencer-case(DATIVE)
    wanting-and-ordering.2:
      say: E [ तुम्हाला=you:तुम्ही+DATIVE ] | S साखर=sugar | V हवी=want+FEMININE@liked-thing-is-subject(हवी) [ आहे=AUXILIARY ] | X [ का=QUESTION ] ?
      also: S (E V-X)
      not: हवी > हवा / हवे / हवं @word-agrees-with(हवी,साखर)
    wanting-and-ordering.3:
      say: E तिला=she+DATIVE | S भात=rice | V नको=want:नको+not@negative-verb(नको) [ आहे=AUXILIARY ] .
      also: S E V
      not: नको > न हवा / नका / नकोस @form-of-word(हवा,नको)
    wanting-and-ordering.4:
      say: R [ मला=i+DATIVE ] | X [ जरा=a-little:जरा>please@request-with(जरा) ] | O [ एक=one ] सॅलड=salad | V द्या=give+IMPERATIVE+POLITE>want .
      also:
        - (R X O) V
        - R O V X
      not: द्या > दे @form-matches-listener / देणे / देत @command-form
    wanting-and-ordering.5:
      say: R [ आम्हाला=we+DATIVE ] | X [ जरा=a-little:जरा>please@request-with(जरा) ] | O ज्यूस=juice | V द्या=give+IMPERATIVE+POLITE>want .
      also:
        - (R X O) V
        - R O V X
    story.1:
      say: E साराला=sara+DATIVE | S भूक=hunger>hungry | V लागली=feel:लागणे आहे=be | L2 आणि=and | E2 तिला=she+DATIVE | S2 सूप=soup | V2 हवं=want आहे=AUXILIARY .
      clauses: 2=main
    story.2:
      say: S उमर=omar | V स्वयंपाक=cooking>cook करतो=do>cook , | L2 पण=but | S2 त्याचं=his सूप=soup | C2 खूप=very खारट=salty | V2 असतं=be .
      clauses: 2=main
    story.3:
      say: E तुला=you+DATIVE | S माझं=my सूप=soup | V आवडलं=like+PAST | X का=QUESTION ?
    story.4:
      say: E मला=i+DATIVE | S वाटी=bowl | V आवडली=like+PAST .
    story.5:
      say: S उमर=omar | O सूप=soup | V चाखतो=taste-verb | L2 आणि=and | R2 रेस्टॉरंटला=restaurant+to | V2 फोन=call करतो=call+PART .
      clauses: 2=main
    story.6:
      say: E आम्हाला=we+DATIVE | S एक=one पिझ्झा=pizza | V हवा=want होता=AUXILIARY+PAST>please .
    story.7:
      say: E वेटरला=waiter+DATIVE | S त्यांचा=their पत्ता=address | T आधीच=already | V माहीत=know आहे=know+PART .
  questions:
    - साराला काय आवडतं? | वाटी. | सूप. | ब्रेड.
    - उमर काय मागवतो? | पिझ्झा. | सॅलड. | भात.

shopping:
  title: खरेदी
  patterns:
    what-kind:
      name: वस्तू कशी ते सांगणे
      shape: E पांढरा S V
      notes: adjective-before-noun adjective-agrees
      forms:
        - मोठा → मोठी, मोठं, मोठे
        - चांगला → चांगली, चांगलं, चांगले
        - लाल → लाल
    counting-and-amounts:
      name: संख्या आणि प्रमाण
      shape: S तीन O V
      notes: word-before-noun(तीन) plural-form
      forms:
        - अंडं → सहा अंडी
        - बाटली → दोन बाटल्या
        - दुकान → खूप दुकानं
  sentences:
    what-kind.1:
      say: E मला=i+DATIVE | S [ एक=INDEFINITE ] पांढरा=white+MASCULINE@adjective-agrees शर्ट=shirt | V हवा=want [ आहे=AUXILIARY ] .
      also: S E V
      not: पांढरा > पांढरी / पांढरे / पांढऱ्या @adjective-agrees
    what-kind.2:
      say: E नीनाला=nina+DATIVE | S नवे=new+PLURAL@adjective-agrees बूट=shoe | V हवे=need आहेत=AUXILIARY .
      also:
        - S E V
        - नीनाला नवे बूट हवे.
      not: नवे > नवा / नवी / नव्या @adjective-agrees
    what-kind.3:
      say: E तुमच्याकडे=you:तुम्ही+at | S मोठा=big+MASCULINE@adjective-agrees डबा=box | V आहे=be>have | X [ का=QUESTION ] ?
      also: S (E V-X)
      not: मोठा > मोठी / मोठं / मोठे @adjective-agrees
    what-kind.4:
      say: E तिला=she+DATIVE | S [ तो=that ] लाल=red@word-never-changes(लाल) ड्रेस=dress | V आवडतो=like .
      also: S E V
    what-kind.5:
      say: S ही=this>that | C चांगली=good+FEMININE@adjective-agrees किंमत=price | V आहे=be .
      also: ही किंमत चांगली आहे.
      not: चांगली > चांगला / चांगलं / चांगले @adjective-agrees
    counting-and-amounts.1:
      say: S टॉम=tom | O तीन=three@word-before-noun(तीन) टोमॅटो=tomato | V [ विकत=buy ] घेतो=buy+PART .
      also: O S V
    counting-and-amounts.2:
      say: E आपल्याला=we:आपण+DATIVE | S सहा=six अंडी=egg+PLURAL@plural-form | V हवी=need [ आहेत=AUXILIARY ] .
      also: S E V
      not: अंडी > अंडं / अंडा / अंड्या @plural-form
    counting-and-amounts.3:
      say: E मला=i+DATIVE | S पाण्याच्या=water+of दोन=two बाटल्या=bottle+PLURAL@plural-form | V हव्या=want [ आहेत=AUXILIARY ] .
      also:
        - S E V
        - मला दोन पाण्याच्या बाटल्या हव्या आहेत.
      not: बाटल्या > बाटली / बाटले / बाटलं @plural-form
    counting-and-amounts.4:
      say: P या=this+OBLIQUE रस्त्यावर=street+on | S खूप=many दुकानं=store+PLURAL@plural-form | V आहेत=exist .
      also: S P V
      not: दुकानं > दुकानी / दुकाना / दुकान्या @plural-form
    counting-and-amounts.5:
      say: E माझ्याकडे=i+at | S थोडे=a-little+PLURAL@adjective-agrees पैसे=money | V आहेत=be>have .
      also: S E V
      not: थोडे > थोडा / थोडी / थोड्या @adjective-agrees
    story.1:
      say: E लिओला=leo+DATIVE | S नवा=new कोट=coat | V हवा=want आहे=AUXILIARY .
    story.2:
      say: S तो=he आणि=and मिया=mia | P एका=INDEFINITE महागड्या=expensive:महागडा दुकानात=store+in | V आहेत=be .
    story.3:
      say: S लिओ=leo | O पाच=five काळे=black आणि=and चार=four निळे=blue कोट=coat | V घालून=try-on पाहतो=try-on+PART .
    story.4:
      say: E त्याला=he+DATIVE | S हे=this+PLURAL कोट=coat | V आवडत=like | X नाहीत=not .
    story.5:
      say: T मग=then | E त्याला=he+DATIVE | P खुर्चीवर=chair+on | S एक=INDEFINITE तपकिरी=brown कोट=coat | V दिसतो=see:दिसणे .
    story.6:
      say: E मला=i+DATIVE | S हा=this सुंदर=beautiful कोट=coat | V हवा=want आहे=AUXILIARY !
    story.7:
      say: X लिओ=leo , | S तो=that | C तुझाच=your+EMPHASIS जुना=old कोट=coat | V आहे=be .
  questions:
    - लिओ किती काळे कोट घालून पाहतो? | पाच. | चार. | दोन.
    - लिओला कोणता कोट आवडतो? | त्याचा जुना कोट. | निळा कोट. | मियाचा कोट.

getting-to-know-you:
  title: ओळख करून घेणे
  patterns:
    asking-what-who:
      name: काय आणि कोण ते विचारणे
      shape:
        - S काय V ?
        - S कोण V ?
      notes: question-word-in-place question-word-before-verb
      forms: कोण → कोणाला, कोणाकडे
    asking-where-when:
      name: कुठे आणि कधी ते विचारणे
      shape:
        - S कुठे V ?
        - S कधी V ?
      notes: question-word-before-verb question-word-in-place
  sentences:
    asking-what-who.1:
      say: S [ तू=you ] | O काय=what | V शिकतेस=study ?
      also: O V S
      not: काय > कोणता @word-for-this-sense(काय,कोणता) / कोण @word-for-this-sense(काय,कोण) / कशा @word-for-this-sense(काय,कशा)
    asking-what-who.2:
      say: S तुमचं=your:तुमचा नाव=name | C काय=what | V [ आहे=be ] ?
      also:
        - नाव काय आहे तुमचं?
        - काय नाव आहे तुमचं?
        - तुमचं काय नाव आहे?
      not: काय > कोण @word-for-this-sense(काय,कोण) / का @word-for-this-sense(काय,का) / काय का @word-not-needed(का)
    asking-what-who.3:
      say: S त्या=that+HONORIFIC उंच=tall बाई=woman | C कोण=who | V आहेत=be+HONORIFIC@honorific-form(आहेत) ?
      also:
        - C V S
        - S C ~V
      not: कोण > कोणाला / कोणा / कोणाने @complement-case(NOMINATIVE)
    asking-what-who.4:
      say: S या=this+OBLIQUE शब्दाचा=word+of अर्थ=meaning>mean | C काय=what | V [ आहे=be>mean ] ?
      also:
        - C V S
        - या शब्दाचा काय अर्थ आहे?
    asking-what-who.5:
      say: E कोणाला=who+DATIVE@experiencer-case(DATIVE) | O प्रश्न=question | V [ विचारायचा=ask+VOLITIONAL ] आहे=be>have ?
      also: O E V
    asking-where-when.1:
      say: S [ तू=you ] | P कुठे=where | V राहतेस=live ?
      also: P V S
      not: कुठे > कुठे का @word-not-needed(का) / कोण @word-for-this-sense(कुठे,कोण) / कुठून @word-for-this-sense(कुठे,कुठून)
    asking-where-when.2:
      say: S पार्टी=party | T कधी=when | V सुरू=start होते=start+PART ?
      also:
        - T V S
        - पार्टी सुरू कधी होते?
      not: कधी > जेव्हा @word-for-this-sense(कधी,जेव्हा) / किती @word-for-this-sense(कधी,किती) / कोण @word-for-this-sense(कधी,कोण)
    asking-where-when.3:
      say: S स्वच्छतागृह=restroom | P कुठे=where | V आहे=be ?
      also: P V S
      not: कुठे > जिथे @word-for-this-sense(कुठे,जिथे) / कोण @word-for-this-sense(कुठे,कोण) / कुठला @word-for-this-sense(कुठे,कुठला)
    asking-where-when.4:
      say: S ग्रंथालय=library | T कधी=when | V बंद=close:बंद_होणे होतं=close:बंद_होणे+PART ?
      also:
        - T V S
        - ग्रंथालय बंद कधी होतं?
    asking-where-when.5:
      say: S [ आपले=our:आपला+INCLUSIVE ] पाहुणे=guest+PLURAL | P कुठे=where | V आहेत=be ?
      also: P V S
      not: कुठे आहेत > जिथे आहेत @word-for-this-sense(कुठे,जिथे) / कुठे आहे / कुठे आहोत @verb-agrees
    story.1:
      say: S लिओ=leo | P ट्रेनमध्ये=train+in | M एका=INDEFINITE बाईंशी=woman+with | V बोलतो=talk .
    story.2:
      say: S तुम्ही=you:तुम्ही | P कुठे=where | V काम=work करता=work+PART ?
    story.3:
      say: S मी=i | P जुन्या=old पुलाजवळ=bridge+near | Pb एका=INDEFINITE ऑफिसमध्ये=office+in | V काम=work करते=work+PART .
    story.4:
      say: S माझी=my धाकटी_बहीणसुद्धा=younger-sister+also | P तिथेच=there+EMPHASIS | V काम=work करते=work+PART | L2 आणि=and | S2 तिची=her बॉस=boss | C2 खूप=very कडक=strict | V2 आहे=be !
      clauses: 2=main
    story.5:
      say: S तुमच्या=your:तुमचा धाकट्या_बहिणीचं=younger-sister+of नाव=name | C काय=what | V आहे=be ?
    story.6:
      say: S तिचं=her नाव=name | C मिया=mia | V आहे=be .
    story.7:
      say: S मीच=i+EMPHASIS | C तिची=her ती=that खूप=very कडक=strict बॉस=boss | V आहे=be .
  questions:
    - ऑफिस कुठे आहे? | पुलाजवळ. | ग्रंथालयाजवळ. | हॉटेलजवळ.
    - ट्रेनमधल्या बाई कोण आहेत? | मियाच्या बॉस. | मियाच्या डॉक्टर. | मियाच्या शेजारी.

in-town:
  title: शहरात
  patterns:
    going-and-coming:
      name: जाणे आणि येणे
      shape:
        - S P+ला V
        - S P+हून V
      notes: place-before-verb destination-marker(ला) source-marker(हून)
      forms:
        - बाजार → बाजारात
        - पॅरिस → पॅरिसला, पॅरिसहून
        - स्टेशन → स्टेशनपासून, स्टेशनपर्यंत
    giving-instructions:
      name: सूचना देणे
      shape:
        - O V
        - O V नकोस
        - O V नका
      notes: command-form form-matches-listener negative-command-with(नकोस)
      forms:
        - तू → थांब, थांबू नकोस
        - तुम्ही → थांबा, थांबू नका
  sentences:
    going-and-coming.1:
      say: S टॉम=tom | P बाजारात=market+to@destination-case(LOCATIVE) | V जातो=go .
      also: P S V
      not: बाजारात > बाजार / बाजारा / बाजाराचा @destination-case(LOCATIVE)
    going-and-coming.2:
      say: S ही=this ट्रेन=train | P पॅरिसहून=paris+from@source-marker(हून) | V येते=come .
      also: P S V
      not: पॅरिसहून > पॅरिस / पॅरिसने / पॅरिसशी @source-marker(हून)
    going-and-coming.3:
      say: S ही=this बस=bus | P विमानतळाला=airport+to@destination-marker(ला) | V जाते=go | X [ का=QUESTION ] ?
      also: P (S V-X)
      not: विमानतळाला > विमानतळ / विमानतळाने / विमानतळाचा @destination-marker(ला)
    going-and-coming.4:
      say: S आम्ही=we | T [ दर=every ] शनिवारी=saturday+on | P समुद्रकिनाऱ्यावर=beach+on | V जातो=go .
      also: (S T P) V
    going-and-coming.5:
      say: S मी=i | P स्टेशनपासून=station+from@source-marker(पासून) | Pb ऑफिसपर्यंत=office+until | V चालत=walk जाते=go .
      also:
        - (S P Pb) V
        - मी चालत स्टेशनपासून ऑफिसपर्यंत जाते.
        - मी स्टेशनपासून चालत ऑफिसपर्यंत जाते.
    giving-instructions.1:
      say: X [ कृपया=please ] | O दार=door | V उघडा=open+IMPERATIVE+POLITE@command-form .
      also: O (X V)
      not: उघडा > उघड @form-matches-listener / उघडत / उघडतो @command-form
    giving-instructions.2:
      say: P कोपऱ्यावर=corner+at | Pb उजवीकडे=right-direction | V वळा=turn+IMPERATIVE+POLITE@command-form .
      also: Pb P V
      not: वळा > वळ @form-matches-listener / वळत / वळून @command-form
    giving-instructions.3:
      say: O नकाशा=map | V बघ=look+IMPERATIVE+FAMILIAR@command-form .
      also: V O
      not: बघ > बघा @form-matches-listener / बघत / बघून @command-form
    giving-instructions.4:
      say: O [ तुझं=your ] तिकीट=ticket | V विसरू=forget | X नकोस=not:नको+IMPERATIVE@negative-command-with(नकोस) !
      also: O X V
      not: विसरू नकोस > विसरू नाही / विसर नाही @negative-command-with(नकोस) / विसर नकोस @verb-form-before(नकोस,INFINITIVE)
    giving-instructions.5:
      say: X [ कृपया=please ] | P इथे=here | V थांबा=wait:थांबणे+IMPERATIVE+POLITE@command-form .
      also: P (X V)
    story.1:
      say: S मिया=mia | M टॉमच्या=tom+of कुत्र्याबरोबर=dog+with | P उद्यानात=park+to | V जाते=go .
    story.2:
      say: S ती=she | O घरचा=home+of रस्ता=way-route | V विसरते=forget | L2 आणि=and | R2 टॉमला=tom+to | V2 फोन=call करते=call+PART .
      clauses: 2=main
    story.3:
      say: V काळजी=worry करू=worry+PART | X नकोस=not:नको+IMPERATIVE , | P2 कुत्र्याच्या=dog+of मागे=behind>follow | V2 जा=go+IMPERATIVE>follow .
      clauses: 2=main
    story.4:
      say: S कुत्रा=dog | P उद्यानातून=park+from | Pb बाजारात=market+to | V धावत=run जातो=go .
    story.5:
      say: P तिथे=there | S कुत्रा=dog | V बसतो=sit | L2 आणि=and | O2 एका=INDEFINITE मोठ्या=big हाडाकडे=bone+at | V2 बघतो=look .
      clauses: 2=main
    story.6:
      say: S मिया=mia | T दहा=ten मिनिटं=minute+PLURAL | V थांबते=wait:थांबणे | L2 आणि=and | T2 मग=then | O2 ते=that हाड=bone | V2 विकत=buy घेते=buy+PART .
      clauses: 2=main
    story.7:
      say: T आता=now | E कुत्र्याला=dog+DATIVE | S घरचा=home+of रस्ता=way-route | V आठवतो=remember !
  questions:
    - कुत्रा धावत कुठे जातो? | बाजारात. | स्टेशनवर. | समुद्रकिनाऱ्यावर.
    - मिया काय विकत घेते? | हाड. | नकाशा. | तिकीट.

free-time:
  title: मोकळा वेळ
  patterns:
    being-able:
      name: काय करता येते ते सांगणे
      shape:
        - E+ला V+ता येतं
        - S V+ऊ शकतो
      notes: ability-with(येणे) experiencer-case(DATIVE) ability-with(शकणे)
      forms:
        - पोहणे → मला पोहता येतं
        - गाणे → मला गाता येत नाही
        - येणे → मी येऊ शकतो
    how-often:
      name: किती वेळा ते सांगणे
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - एक → एकदा
        - आठवडा → आठवड्यातून एकदा
  sentences:
    being-able.1:
      say: E मला=i+DATIVE | V पोहता=swim | Vb येतं=can:येणे@ability-with(येणे) .
      also:
        - V Vb E
        - V E Vb
      not: मला > मी / माझा / माझ्या @experiencer-case(DATIVE)
    being-able.2:
      say: E उमरला=omar+DATIVE | O गिटार=guitar | V वाजवता=play-music | Vb येते=can:येणे@ability-with(येणे) .
      also:
        - O E V Vb
        - O V E Vb
      not: वाजवता > वाजवतो / वाजवत @form-of-word(वाजवणे,वाजवता) / खेळता @word-for-this-sense(वाजवणे,खेळणे)
    being-able.3:
      say: E [ तुला=you+DATIVE ] | V नाचता=dance | Vb येतं=can:येणे@ability-with(येणे) | X [ का=QUESTION ] ?
      also:
        - V Vb X E
        - E Vb X V
      not: नाचता > नाचतोस / नाचत / नाचतो @form-of-word(नाचणे,नाचता)
    being-able.4:
      say: E माझ्या=my वडिलांना=father+DATIVE | V गाता=sing | Vb येत=can:येणे@ability-with(येणे) | X नाही=not .
      also:
        - E V X Vb
        - E X V Vb
    being-able.5:
      say: S आम्ही=we | T उद्या=tomorrow | V येऊ=come+INFINITIVE | Vb शकतो=can@ability-with(शकणे) .
      also: T S V Vb
      not: येऊ > येता / येतो / येणे @form-of-word(येणे,येऊ)
    how-often.1:
      say: S लिओ=leo | T बऱ्याचदा=often | V प्रवास=travel करतो=travel+PART@present-for-habit .
      also: T S V
      not: करतो > करत / करणे / करून @present-for-habit
    how-often.2:
      say: S मी=i | T रोज=every:रोज+day:रोज | V वाचते=read@present-for-habit .
      also: T S V
      not: रोज > रोजला / रोजात / रोजवर @word-never-changes(रोज)
    how-often.3:
      say: S आम्ही=we | T कधीकधी=sometimes | O जुने=old चित्रपट=movie | V पाहतो=watch@present-for-habit .
      also: (S T O) V
    how-often.4:
      say: S त्या=she+HONORIFIC@honorific-form(त्या) | P गाडीत=car+in | T नेहमी=always | O संगीत=music | V ऐकतात=listen+HONORIFIC .
      also: (S P T O) V
      not: ऐकतात > ऐकत / ऐकणे / ऐकून @present-for-habit
    how-often.5:
      say: S त्या=they+FEMININE | T आठवड्यातून=week+from एकदा=once@word-before-word(आठवड्यातून,एकदा) | O टेनिस=tennis | V खेळतात=play .
      also: (S T O) V
      not: आठवड्यातून एकदा > आठवडा एकदा @form-of-word(आठवडा,आठवड्यातून) / आठवड्यातून एक / आठवड्यातून एका @form-of-word(एक,एकदा)
    story.1:
      say: S नीना=nina | T बऱ्याचदा=often | P नदीवर=river+to | V जाते=go , | L2 पण=but | E2 तिला=she+DATIVE | V2 पोहता=swim | V2b येत=can:येणे | X2 नाही=not .
      clauses: 2=main
    story.2:
      say: S सिल्वा_काका=mr-silva | T रोज=every:रोज सकाळी=morning+in | P तिथे=there | V पोहतात=swim+HONORIFIC .
    story.3:
      say: S तुम्ही=you:तुम्ही | R मला=i+DATIVE | V शिकवू=teach | Vb शकाल=can+FUTURE | X का=QUESTION ?
    story.4:
      say: "X हो=yes , | L पण=but | E मलासुद्धा=i+also | S मदत=help-noun | V हवी=need आहे=AUXILIARY : | E2 मला=i+DATIVE | O2 फोटो=photo | V2 पाठवता=send | V2b येत=can:येणे | X2 नाहीत=not ."
      clauses: 2=main
    story.5:
      say: S ते=they | T दर=every शनिवारी=saturday+on | M एकत्र=together | V सराव=practice-verb करतात=practice-verb+PART .
    story.6:
      say: T आता=now | E नीनाला=nina+DATIVE | V पोहता=swim | Vb येतं=can:येणे .
    story.7:
      say: L आणि=and | S सिल्वा_काका=mr-silva | T रोज=every:रोज+day:रोज | O आपल्या=own>his मांजरीचे=cat+of वीस=twenty फोटो=photo | V पाठवतात=send !
  questions:
    - नीना आणि सिल्वा काका एकत्र सराव कधी करतात? | दर शनिवारी. | रोज सकाळी. | दर रविवारी.
    - सिल्वा काकांच्या फोटोंमध्ये काय असतं? | त्यांची मांजर. | त्यांची बाग. | नदी.
