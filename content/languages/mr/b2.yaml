imagining:
  title: कल्पना करणे
  patterns:
    unreal-condition:
      name: वेगळ्या परिस्थितीची कल्पना
      shape: जर S असता , तर S V+ला असता
      notes: unreal-condition-with(असता) unreal-result-with(असता) fixed-pair(जर,तर)
      forms:
        - आहे → असता, असती, असतं
        - नाही → नसता, नसती, नसतं
        - करणे → केलं असतं
    making-wishes:
      name: इच्छा व्यक्त करणे
      shape:
        - S असता तर किती बरं झालं असतं
        - E+ला वाटतं की S V+आयला हवं होतं
      notes: wish-with(असतं) past-form-for-unreal
      forms: आहे → असता तर, असायला हवा होता
  sentences:
    unreal-condition.1:
      say: L2 [ जर=if ] | E2 माझ्याकडे=i+at | S2 जास्त=more वेळ=time | V2 असता=be+CONDITIONAL>have@unreal-condition-with(असता) , | L तर=then:तर | S मी=i | O आणखी=more:आणखी>other एक=one भाषा=language | V शिकले=learn असते=AUXILIARY+CONDITIONAL@unreal-result-with(असते) .
      also:
        - (L2 E2) S2 V2 , L (S O) V
        - E2 S2 L2 V2 , L (S O) V
        - S O V , (L2 E2) S2 V2 L
        - जर माझ्याकडे जास्त वेळ असता, तर मी एक आणखी भाषा शिकले असते.
      not: असता > आहे / असेल / असतो @unreal-condition-with(असता)
    unreal-condition.2:
      say: L2 [ जर=if ] | S2 [ तू=you ] | C2 करोडपती=millionaire | V2 असतास=be+CONDITIONAL@unreal-condition-with(असतास) , | L तर=then:तर | S [ तू=you ] | O काय=what | V केलं=do असतंस=AUXILIARY+CONDITIONAL ?
      also:
        - S2 L2 C2 V2 , L S O V
        - S O V , L2 S2 C2 V2 L
      not: असतास > आहेस / असशील @unreal-condition-with(असतास) / असतीस @form-matches-listener
    unreal-condition.3:
      say: L2 [ जर=if ] | S2 आमचे=our पगार=salary | C2 जास्त=more>high | V2 असते=be+CONDITIONAL , | L तर=then:तर | S [ आम्ही=we ] | O मोठा=big फ्लॅट=apartment | V [ विकत=buy ] घेतला=buy+PART असता=AUXILIARY+CONDITIONAL@unreal-result-with(असता) .
      also:
        - (L2 S2) C2 V2 , L (S O) V
        - S O V , (L2 S2) C2 V2 L
      not: घेतला असता > घेतला आहे / घेऊ असता @unreal-result-with(असता) / घेतलो असतो @verb-agrees-with-object
    unreal-condition.4:
      say: L2 [ जर=if ] | P2 या=this बोगद्यात=tunnel+in | S2 चांगली=good प्रकाशव्यवस्था=lighting | V2 असती=be+CONDITIONAL>have@unreal-condition-with(असती) , | L तर=then:तर | E सायकलस्वारांना=cyclist+PLURAL+DATIVE | C जास्त=more सुरक्षित=safe | V वाटलं=feel असतं=AUXILIARY+CONDITIONAL .
      also:
        - P2 L2 S2 V2 , L E C V
        - जर या बोगद्यात प्रकाशव्यवस्था चांगली असती, तर सायकलस्वारांना जास्त सुरक्षित वाटलं असतं.
        - E C V , (L2 P2) S2 V2 L
        - या बोगद्यात जर प्रकाशव्यवस्था चांगली असती, तर सायकलस्वारांना जास्त सुरक्षित वाटलं असतं.
    unreal-condition.5:
      say: L2 [ जर=if ] | S2 मधमाश्या=bee+PLURAL | V2 नाहीशा=disappear झाल्या=disappear+PART असत्या=AUXILIARY+CONDITIONAL , | L तर=then:तर | S वनस्पतींच्या=plant:वनस्पती+of अनेक=many:अनेक प्रजाती=species | V जगल्या=survive नसत्या=AUXILIARY+CONDITIONAL+not@unreal-result-with(नसत्या) .
      also:
        - S2 L2 V2 , L S V
        - जर मधमाश्या नाहीशा झाल्या असत्या, तर अनेक वनस्पतींच्या प्रजाती जगल्या नसत्या.
        - S V , (L2 S2) V2 L
    making-wishes.1:
      say: T2 सकाळी=morning+in | E2 माझ्यात=i+in | S2 जास्त=more ऊर्जा=energy | V2 असती=be+CONDITIONAL>have@wish-with(असती) | L तर=then:तर | C [ किती=how-much ] बरं=good:बरा>wish | V झालं=happen:होणे>wish असतं=AUXILIARY+CONDITIONAL .
      also:
        - E2 T2 S2 V2 L C V
        - C V , (T2 E2) S2 V2 L
      not: असती > आहे / असेल @wish-with(असती) / असता @word-agrees-with(असती,ऊर्जा)
    making-wishes.2:
      say: S2 माझी=my रूममेट=roommate | M2 इतक्या=so-degree मोठ्याने=loudly | V2 घोरत=snore नसती=AUXILIARY+CONDITIONAL+not@wish-with(नसती) | L तर=then:तर | C बरं=good:बरा>wish | V झालं=happen:होणे>wish असतं=AUXILIARY+CONDITIONAL .
      also: C V , S2 M2 V2 L
      not: नसती > नाही / नको @wish-with(नसती) / नसता @verb-agrees-gender
    making-wishes.3:
      say: E साराला=sara+DATIVE | V वाटतं=feel>wish | L2 [ की=that-clause ] | S2 हॉस्पिटलमधलं=hospital+in [ तिचं=her ] वेळापत्रक=schedule | C2 जास्त=more लवचीक=flexible | V2 असायला=be | V2b हवं=should होतं=AUXILIARY+PAST@past-form-for-unreal .
      clauses: 2=S
      also: साराला वाटतं की तिचं हॉस्पिटलमधलं वेळापत्रक जास्त लवचीक असायला हवं होतं.
      not: असायला > आहे / असेल / असून @form-of-word(असणे,असायला)
    making-wishes.4:
      say: E2 तुला=you+DATIVE | M2 आमच्याबरोबर=we+with | O2 हे=this इंद्रधनुष्य=rainbow | V2 पाहता=see | V2b आलं=can:येणे असतं=AUXILIARY+CONDITIONAL@wish-with(असतं) | L तर=then:तर | C [ किती=how-much ] बरं=good:बरा>wish | V झालं=happen:होणे>wish असतं=AUXILIARY+CONDITIONAL .
      also:
        - (E2 M2 O2) V2 V2b L C V
        - C V , (E2 M2 O2) V2 V2b L
    making-wishes.5:
      say: S2 [ आपण=we:आपण>self ] | P2 [ एखाद्या=INDEFINITE ] शांत=quiet उपनगरात=suburb+in | V2 राहावं=live+SUBJUNCTIVE@wish-with(राहावं) | L2 असं=QUOTATIVE | E [ तुम्हाला=you:तुम्ही+DATIVE ] | T कधी=ever | V वाटतं=feel>wish | X [ का=QUESTION ] ?
      clauses: 2=S
      also:
        - (S2-P2-V2-L2 E T) V X
        - E T L2 V X , S2 P2 V2
        - E L2 T V X , S2 P2 V2
        - E T V X , S2 P2 V2 ~L2
    story.1:
      say: S थकलेला=tired आणि=and उदास=gloomy टॉम=tom | P आपल्या=own>his गरम=hot स्वयंपाकघरात=kitchen+in | O बटाटे=potato+PLURAL | V सोलत=peel+PROGRESSIVE आहे=AUXILIARY .
    story.2:
      say: E2 माझ्याकडे=i+at | M2 रेस्टॉरंटऐवजी=restaurant+instead-of | S2 यॉट=yacht | V2 असती=be+CONDITIONAL>have | L तर=then:तर | C किती=how-much बरं=good:बरा>wish | V झालं=happen:होणे>wish असतं=AUXILIARY+CONDITIONAL .
    story.3:
      say: E2 तुझ्याकडे=you+at | S2 यॉट=yacht | V2 असती=be+CONDITIONAL>have , | L तर=then:तर>if | S तू=you | T दिवसभर=day+throughout | O काय=what | V केलं=do असतंस=AUXILIARY+CONDITIONAL ?
    story.4:
      say: S मी=i | M यॉटने=yacht+by>sail | P एखाद्या=INDEFINITE बेटावर=island+to | V गेलो=go>sail असतो=AUXILIARY+CONDITIONAL | L2 आणि=and | R2 गावकऱ्यांसाठी=villager+PLURAL+for | O2 माशाचा=fish+of रस्सा=stew | V2 शिजवला=cook असता=AUXILIARY+CONDITIONAL .
      clauses: 2=main
    story.5:
      say: X अभिनंदन=congratulations , | S तू=you | T आत्ताच=just | O आणखी=more:आणखी>other एक=one रेस्टॉरंट=restaurant | V उघडलंस=open+PAST !
  questions:
    - स्वप्न रंगवताना टॉम काय करत आहे? | बटाटे सोलत आहे. | भांडी घासत आहे. | ब्रेड भाजत आहे.
    - टॉमने बेटावर काय केलं असतं? | लोकांसाठी स्वयंपाक केला असता. | किनाऱ्यावर झोप काढली असती. | घर बांधलं असतं.

regrets:
  title: खंत
  patterns:
    unreal-past:
      name: वेगळ्या भूतकाळाची कल्पना
      shape: जर S V+ला असता , तर S V+ला असता
      notes: unreal-past-with(असता) fixed-pair(जर,तर)
      forms:
        - आला → आला असता, आला नसता
        - केलं → केलं असतं, केलं नसतं
    past-mistakes:
      name: काय करायला हवे होते
      shape:
        - S+ने O V+आयला हवा होता
        - S+ने O V+आयला नको होता
      notes: should-have-with(होता) verb-agrees-with-object
      forms:
        - वाचणे → वाचायला हवा होता
        - करणे → करायला नको होतं
  sentences:
    unreal-past.1:
      say: L2 [ जर=if ] | S2 [ मी=i ] | T2 लवकर=early | V2 निघाले=leave असते=AUXILIARY+CONDITIONAL@unreal-past-with(असते) , | L तर=then:तर | E [ मला=i+DATIVE ] | S ट्रेन=train | V मिळाली=get>catch-transport असती=AUXILIARY+CONDITIONAL .
      also:
        - (L2 S2) T2 V2 , L (E S) V
        - E S V , (L2 S2) T2 V2 L
      not: असती > आहे / होईल @unreal-result-with(असती) / असता @word-agrees-with(असती,ट्रेन)
    unreal-past.2:
      say: L2 [ जर=if ] | S2 [ तू=you ] | M2 पाककृतीप्रमाणे=recipe+as | V2 केलं=do>follow असतंस=AUXILIARY+CONDITIONAL@unreal-past-with(असतंस) , | L तर=then:तर | S पॅनकेक=pancake | V जळले=burn-intransitive नसते=AUXILIARY+CONDITIONAL+not .
      also:
        - S2 (L2 M2) V2 , L S V
        - S V , (L2 S2) M2 V2 L
      not: नसते > नाहीत / नव्हते @unreal-result-with(नसते) / नसतास @verb-agrees
    unreal-past.3:
      say: L2 [ जर=if ] | S2 आपण=we:आपण | O2 दुसरा=other मार्ग=route | V2 निवडला=choose असता=AUXILIARY+CONDITIONAL@unreal-past-with(असता) , | L तर=then:तर | S [ आपण=we:आपण ] | T लवकर=early>soon | V पोहोचलो=arrive असतो=AUXILIARY+CONDITIONAL .
      also:
        - (L2 S2 O2) V2 , L S T V
        - L2 O2 V2 , L S T V ~S2
        - S T V , (L2 S2) O2 V2 L
    unreal-past.4:
      say: L2 [ जर=if ] | S2 हेलिकॉप्टर=helicopter | V2 आलं=come नसतं=AUXILIARY+CONDITIONAL+not@unreal-past-with(नसतं) , | L तर=then:तर | S खलाशी=sailor | V बुडाले=drown असते=AUXILIARY+CONDITIONAL .
      also:
        - S2 L2 V2 , L S V
        - S V , (L2 S2) V2 L
      not: नसतं > नाही / नसेल / नये @unreal-past-with(नसतं)
    unreal-past.5:
      say: L2 [ जर=if ] | S2 मालकाने=employer+ERGATIVE | R2 [ तिला=she+to ] | O2 जास्त=more पगार=salary>pay | V2 दिला=give>pay असता=AUXILIARY+CONDITIONAL@unreal-past-with(असता) , | L तर=then:तर | S तिने=she+ERGATIVE | V राजीनामा=resign दिला=resign+PART असता=AUXILIARY+CONDITIONAL | X [ का=QUESTION ] ?
      also:
        - (L2 S2 R2) O2 V2 , L S V X
        - S V X , (L2 S2 R2) O2 V2 L
    past-mistakes.1:
      say: S मी=i | O करार=contract | M जास्त=more काळजीपूर्वक=carefully | V वाचायला=read | Vb हवा=should होता=AUXILIARY+PAST@should-have-with(होता) .
      also: (S O M) V Vb
      not: हवा होता > हवा होतो / हवी होती / हव्या होत्या @verb-agrees-with-object
    past-mistakes.2:
      say: O2 हे=this औषध=medication | V2 घेण्याआधी=take-medicine+before+CONVERB | S तुम्ही=you:तुम्ही | O डॉक्टरांचा=doctor+of | V सल्ला=consult घ्यायला=consult+PART | Vb हवा=should होता=AUXILIARY+PAST@should-have-with(होता) .
      also:
        - S O2 V2 O V Vb
        - O2 V2 O S V Vb
      not: घ्यायला > घेतो / घेऊ / घेत @form-of-word(घेणे,घ्यायला)
    past-mistakes.3:
      say: S आपण=we:आपण | O [ आपली=our:आपला ] सगळी=all:सगळा बचत=savings | M फर्निचरवर=furniture+on | V खर्च=spend करायला=spend+PART | Vb नको=should:नको+not@negation-with(नको) होती=AUXILIARY+PAST .
      also: (S O M) V Vb
      not: नको > नाही / नका / नकोस @negation-with(नको)
    past-mistakes.4:
      say: S उत्पादकाने=manufacturer+ERGATIVE | O ग्राहकांना=customer+PLURAL+OBJECT | M सदोष=faulty केबलबद्दल=cable+about | V सावध=warn करायला=warn+PART | Vb हवं=should होतं=AUXILIARY+PAST@should-have-with(होतं) .
      also: (S O M) V Vb
    past-mistakes.5:
      say: S मी=i | O त्यांच्या=her+HONORIFIC टीकेला=criticism+to | M जास्त=more शांतपणे=calmly | V उत्तर=respond द्यायला=respond+PART | Vb हवं=should होतं=AUXILIARY+PAST@should-have-with(होतं) | X [ का=QUESTION ] ?
      also: (S O M) V Vb X
    story.1:
      say: S सिल्वा_काका=mr-silva | P मोठ्या=big>long प्रवासाहून=trip+from | V परत=return येतात=return+PART | L2 आणि=and | E2 त्यांना=he+HONORIFIC+DATIVE | S2 आपली=own>his बाग=garden | C2 तणाने=weed+INSTRUMENTAL भरलेली=full | V2 दिसते=see:दिसणे>find .
      clauses: 2=main
    story.2:
      say: X माफ_करा=sorry , | S मी=i | O तुमच्या=your:तुमचा बागेकडे=garden+toward | V दुर्लक्ष=neglect करायला=neglect+PART | Vb नको=should:नको+not होतं=AUXILIARY+PAST .
    story.3:
      say: T मग=then | E त्यांना=they+DATIVE | P झुडपांच्या_कुंपणामागे=hedge+behind | S एक=INDEFINITE भलामोठा=enormous भोपळा=pumpkin | V आढळतो=discover:आढळणे .
    story.4:
      say: S2 मी=i | P2 इथे=here | V2 असतो=be+CONDITIONAL , | L तर=then:तर>if | M तणाबरोबर=weed+with | O हे=this रोपसुद्धा=plant+also | V काढून=remove टाकलं=remove+PART असतं=AUXILIARY+CONDITIONAL .
    story.5:
      say: E भोपळ्याला=pumpkin+DATIVE | S बक्षीस=prize | V मिळतं=get>win | L2 आणि=and | S2 उमर=omar | T2 आता=now | M2 अभिमानाने=proudly | O2 स्वतःला=self+OBJECT | C2 माळी=gardener | V2 म्हणतो=call-name .
      clauses: 2=main
  questions:
    - भोपळा कुठे वाढला आहे? | कुंपणामागे. | फाटकाशेजारी. | बाकाखाली.
    - भोपळ्याचं रोप का जगलं? | उमरने बागेकडे दुर्लक्ष केलं. | उमरने रोज पाणी घातलं. | सिल्वा काकांनी ते झाकून ठेवलं.

getting-things-done:
  title: कामे करून घेणे
  patterns:
    having-things-done:
      name: दुसऱ्याकडून काम करून घेणे
      shape: S O V+ऊन घेतो
      notes: have-done-with(घेणे) one-verb-changes
      forms:
        - करणे → करून घेणे
        - रंगवणे → रंगवून घेणे
        - छापणे → छापून घेणे
    making-and-letting:
      name: करायला लावणे किंवा करू देणे
      shape:
        - S R+ला O V+आयला लावतो
        - S R+ला O V+ऊ देतो
      notes: causative-with(लावणे) permission-with(देणे)
      forms:
        - बदलणे → बदलायला लावणे
        - ठेवणे → ठेवू देणे
  sentences:
    having-things-done.1:
      say: S मी=i | O [ माझा=my ] लॅपटॉप=laptop | P बाजाराजवळच्या=market+near दुकानातून=store+from | V दुरुस्त=repair करून=repair+PART घेतला=take+CAUSATIVE+PAST@have-done-with(घेणे) .
      also: (S O P) V
      not: करून > केला / करत / करणे @form-of-word(करणे,करून)
    having-things-done.2:
      say: S आम्ही=we | T पुढच्या=next आठवड्यात=week+in | O स्वयंपाकघराचं=kitchen+of छत=ceiling | V रंगवून=paint घेणार=take+CAUSATIVE+FUTURE@have-done-with(घेणे) [ आहोत=AUXILIARY ] .
      also: (S T O) V
      not: रंगवून > रंगवत / रंगवणे / रंगवतो @form-of-word(रंगवणे,रंगवून)
    having-things-done.3:
      say: E [ मला=i+DATIVE ] | O माझ्या=my डिप्लोमाचं=diploma+of | M इंग्रजीत=english+into | Ob भाषांतर=translate | P कुठे=where | V करून=translate+PART घेता=take+CAUSATIVE@have-done-with(घेणे) | Vb येईल=can:येणे+FUTURE ?
      also:
        - (E O) M (Ob P) V Vb
        - O M Ob E P V Vb
        - (E O) Ob M P V Vb
        - E P O (M Ob) V Vb
        - O Ob (M E) P V Vb
    having-things-done.4:
      say: S तुम्ही=you:तुम्ही | T हिवाळ्याआधी=winter+before | O [ तुमचं=your:तुमचा ] धुराडं=chimney | V साफ=clean-verb करून=clean-verb+PART घ्यायला=take+CAUSATIVE@have-done-with(घेणे) | Vb हवं=should .
      also: (S T O) V Vb
    having-things-done.5:
      say: S नोवाक_मॅडमनी=ms-novak+ERGATIVE | M परिषदेसाठी=conference+for | O नवी=new माहितीपत्रकं=brochure+PLURAL | V छापून=print घेतली=take+CAUSATIVE+PAST@have-done-with(घेणे) .
      also: (S M O) V
      not: घेतली > केली / लावला @have-done-with(घेणे) / घेतला @verb-agrees-with-object
    making-and-letting.1:
      say: S ग्राहकाने=client+ERGATIVE | R आम्हाला=we+DATIVE | T तीन=three वेळा=time-occasion | O डिझाइन=design | V बदलायला=change लावलं=CAUSATIVE+PAST@causative-with(लावणे) .
      also: (S R T O) V
      not: बदलायला > बदलतो / बदलत / बदललं @form-of-word(बदलणे,बदलायला)
    making-and-letting.2:
      say: S [ माझी=my ] घरमालकीण=landlady | R मला=i+DATIVE | O सायकल=bicycle | P तळघरात=cellar+in | V ठेवू=keep-store | Vb देते=let@permission-with(देणे) .
      also:
        - (S R O P) V Vb
        - घरमालकीण मला माझी सायकल तळघरात ठेवू देते.
        - घरमालकीण मला तळघरात माझी सायकल ठेवू देते.
      not: ठेवू > ठेवते / ठेवत / ठेवणे @form-of-word(ठेवणे,ठेवू)
    making-and-letting.3:
      say: S ही=this धून=melody | R मला=i+DATIVE | T नेहमी=always | O [ माझ्या=my ] बायकोची=wife+of | V आठवण=memory-recollection>think करून=do देते=give+CAUSATIVE@causative-with(देणे) .
      also:
        - (S R T) O V
        - (S R) O T V
        - ही धून मला माझ्या बायकोची आठवण नेहमी करून देते.
    making-and-letting.4:
      say: X [ कृपया=please ] | R [ तुझ्या=your ] कुत्र्याला=dog+DATIVE | O गालिचा=rug | V चावू=chew | Vb देऊ=let@permission-with(देणे) | Xb नकोस=not:नको+IMPERATIVE .
      also:
        - (X R O) V Vb Xb
        - R O V Vb Xb X
    making-and-letting.5:
      say: S सारा=sara आणि=and उमरने=omar+ERGATIVE | T काल=yesterday | R [ आपल्या=own>their ] मुलीला=daughter+DATIVE | O केक=cake | V सजवू=decorate | Vb दिला=let+PAST@permission-with(देणे) .
      also:
        - (S T R) O V Vb
        - (S T) O R V Vb
        - S R O T V Vb
      not: दिला > केला / घेतला @permission-with(देणे) / दिली @verb-agrees-with-object
    story.1:
      say: S उमर=omar | M शाळेच्या=school+of मैफलीसाठी=concert+for | O आपला=own>his एकमेव=only-adj सूट=suit | V धुऊन=wash>clean-verb घेतो=take+CAUSATIVE .
    story.2:
      say: V2 निघण्याआधी=leave+before+CONVERB | S तो=he | R मुलीला=daughter+DATIVE | P आपल्या=own>his मांडीवर=lap+on बसून=sit | O चेरी=cherry | V खाऊ=eat | Vb देतो=let .
    story.3:
      say: P त्याच्या=his जॅकेटवर=jacket+on | S लाल=red डाग=stain | V पडतो=fall>appear | L2 आणि=and | S2 सारा=sara | R2 त्याला=he+DATIVE | M2 स्थिर=still-motionless | V2 उभं=stand राहायला=stand+PART लावते=CAUSATIVE .
      clauses: 2=main
    story.4:
      say: S ती=she | M शांतपणे=calmly | P डागावर=stain+on | O एक=INDEFINITE ट्यूलिप=tulip | V टाचणीने=pin-verb लावते=pin-verb+PART .
    story.5:
      say: P मैफलीत=concert+in | S त्याचे=his सहकारी=colleague | V म्हणतात=say | L2 की=that-clause | S2 तो=he | C2 इतका=so-degree रुबाबदार=elegant | T2 कधीच=never | V2 दिसला=look-seem नव्हता=AUXILIARY+PAST+not .
      clauses: 2=O
  questions:
    - डाग कशामुळे पडतो? | चेरीमुळे. | टोमॅटोच्या सूपमुळे. | लाल रंगामुळे.
    - सारा ही अडचण कशी सोडवते? | ती डाग लपवते. | ती जॅकेट धुते. | ती सूट उसना आणते.

cause-and-effect:
  title: कारण आणि परिणाम
  patterns:
    degree-and-result:
      name: परिणाम किती तीव्र ते सांगणे
      shape: S इतका C होता की S V
      notes: degree-result-with(इतका) fixed-pair(इतका,की)
      forms: इतका → इतकी, इतकं, इतके, इतक्या
    growing-together:
      name: एकत्र बदलणाऱ्या दोन गोष्टी
      shape: S जितका V , तितका V
      notes: the-more-with(जितका,तितका) clause-before-main
      forms:
        - जितका → तितका
        - जितकी → तितकी
        - जितकं → तितकं
  sentences:
    degree-and-result.1:
      say: S सूप=soup | C इतकं=so-degree@degree-result-with(इतकं) खारट=salty | V होतं=be+PAST | L2 की=that-clause | S2 कोणीही=nobody | O2 [ ते=it ] | V2 खाऊ=eat | V2b शकलं=can+PAST | X2 नाही=not .
      also: S C V L2 (S2 O2) V2 (V2b X2)
      not: इतकं > इतकी @adjective-agrees / जितकं / सर्वात @degree-result-with(इतकं)
    degree-and-result.2:
      say: S धुकं=fog | C इतकं=so-degree@degree-result-with(इतकं) दाट=dense | V होतं=be+PAST | L2 की=that-clause | E2 [ आम्हाला=we+DATIVE ] | S2 पूल=bridge | V2 दिसत=see:दिसणे नव्हता=AUXILIARY+PAST+not .
      also: (S C) V L2 (E2 S2) V2
      not: की > तर / किंवा / जर @fixed-pair(इतकं,की)
    degree-and-result.3:
      say: S त्या=she+HONORIFIC | M इतक्या=so-degree@degree-result-with(इतक्या) आत्मविश्वासाने=confidently | V बोलल्या=speak+PAST | L2 की=that-clause | S2 गुंतवणूकदारांनी=investor+PLURAL+ERGATIVE | O2 प्रत्येक=every:प्रत्येक शब्दावर=word+on | V2 विश्वास=believe ठेवला=believe+PART+PAST .
      also: (S M) V L2 (S2 O2) V2
      not: इतक्या > इतका @form-needed(OBLIQUE) / जितक्या / सर्वात @degree-result-with(इतक्या)
    degree-and-result.4:
      say: S दिवस=day | C इतका=so-degree>such@degree-result-with(इतका) थकवणारा=exhausting | V होता=be+PAST | L2 की=that-clause | E2 [ मला=i+DATIVE ] | T2 रात्री=night+at जेवताना=dine+while>dinner | V2 झोप=fall-asleep लागली=fall-asleep+PART+PAST .
      also: (S C) V L2 (E2 T2) V2
    degree-and-result.5:
      say: S उमेदवार=candidate | C इतके=so-degree@degree-result-with(इतके) [ जास्त=more>many ] | V होते=exist+PAST | L2 की=that-clause | S2 मुलाखती=job-interview+PLURAL | T2 आठवडाभर=week+throughout | V2 चालल्या=last-verb+PAST .
      also: (S C) V L2 (S2 T2) V2
    growing-together.1:
      say: S2 मी=i | M2 जितका=as:जितका [ जास्त=more ] | V2 सराव=practice-verb करते=practice-verb+PART , | M तितक्या=so-degree:तितका@the-more-with(जितका,तितका) [ जास्त=more ] आत्मविश्वासाने=confidently | V बोलते=speak .
      also:
        - M2 S2 V2 , M V
        - M2 V2 , M S2 V
        - मी सराव जितका जास्त करते, तितक्या जास्त आत्मविश्वासाने बोलते.
        - जितका जास्त सराव मी करते, तितक्या जास्त आत्मविश्वासाने बोलते.
        - जितका मी जास्त सराव करते, तितक्या जास्त आत्मविश्वासाने बोलते.
      not: तितक्या > किती / तिथे / जितक्या @fixed-pair(जितका,तितका)
    growing-together.2:
      say: S2 कर्ज=loan | C2 जितकं=as:जितका मोठं=big , | S मासिक=monthly हप्ते=payment:हप्ता+PLURAL | C तितके=so-degree:तितका@the-more-with(जितकं,तितके) जास्त=more>high .
      also:
        - (S2 C2) , (S C)
        - कर्ज जितकं मोठं, तितके मासिक हप्ते जास्त.
        - जितकं कर्ज मोठं, तितके मासिक हप्ते जास्त.
      not: जितकं > किती / जिथे @fixed-pair(जितकं,तितके) / जितकी @adjective-agrees
      notes: no-verb-be
    growing-together.3:
      say: S2 [ तुम्ही=you:तुम्ही ] | O2 डोळे=eye+PLURAL | M2 जितके=as:जितका [ जास्त=more ] | V2 चोळाल=rub+FUTURE , | M तितके=so-degree:तितका@the-more-with(जितके,तितके) | S [ ते=they ] | Mb [ जास्त=more ] | V खाजतील=itch+FUTURE .
      also:
        - (S2 O2 M2) V2 , (M S Mb / S M Mb / M Mb S) V
        - जितके तुम्ही डोळे जास्त चोळाल, तितके ते जास्त खाजतील.
    growing-together.4:
      say: S2 आपण=we:आपण | M2 जितकं=as:जितका कमी=less | O2 प्लास्टिक=plastic | V2 वापरू=use+FUTURE , | M तितकी=so-degree:तितका@the-more-with(जितकं,तितकी) | O पर्यावरणाची=environment+of | Mb कमी=less | Ob हानी=harm-verb | V करू=harm-verb+PART+FUTURE .
      also:
        - (S2 M2 O2) V2 , (M O Mb Ob / O M Mb Ob / M Mb O Ob / M O Ob Mb / O Ob M Mb) V
        - (M2 O2) V2 , (M S2 O Mb Ob / M S2 O Ob Mb / M Mb O Ob S2) V
        - जितकं आपण कमी प्लास्टिक वापरू, तितकी पर्यावरणाची कमी हानी करू.
        - आपण जितकं प्लास्टिक कमी वापरू, तितकी पर्यावरणाची कमी हानी करू.
        - आपण जितकं प्लास्टिक कमी वापरू, तितकी पर्यावरणाची हानी कमी करू.
    growing-together.5:
      say: S2 दुष्काळ=drought | M2 जितका=as:जितका | V2 लांबला=last-verb:लांबणे+PAST , | M तितका=so-degree:तितका>more@the-more-with(जितका,तितका) | S गहू=wheat | C महाग=expensive | V होत=become गेला=AUXILIARY+PAST .
      also: (S2 M2) V2 , (M S C / S M C / M C S) V
      not: तितका > किती / तिथे @fixed-pair(जितका,तितका) / तितकी @adjective-agrees
    story.1:
      say: S सिल्वा_काकांची=mr-silva+of मांजर=cat | P पाइनच्या_झाडावर=pine-tree+on | M इतकी=so-degree उंच=high-adv | V चढते=climb | L2 की=that-clause | S2 कोणीही=nobody | P2 तिच्यापर्यंत=she+until>it | V2 पोहोचू=reach | V2b शकत=can | X2 नाही=not .
    story.2:
      say: S2 शेजारी=neighbor | M2 जितक्या=as:जितका मोठ्याने=loudly | V2 ओरडतात=shout , | M तितकी=so-degree:तितका | S ती=she>it | P फांदीवरून=branch+along | Pb पुढे=ahead>far | V सरकते=crawl:सरकणे .
    story.3:
      say: S लिओ=leo | P झाडावर=tree+on | V चढतो=climb , | L2 पण=but | M2 इतका=so-degree | V2 घाबरतो=fear-verb>scared | L3 की=that-clause | E3 त्याला=he+DATIVE | V3 हलता=move | V3b येत=can:येणे | X3 नाही=not .
      clauses: 2=main 3=under-2
    story.4:
      say: S मांजर=cat | V जांभई=yawn देते=yawn+PART , | O2 त्याला=he+OBJECT | V2 ओलांडते=cross>step-verb | L3 आणि=and | M3 जेवायला=dine>dinner | V3 खाली=down उतरते=descend .
      clauses: 2=main 3=main
    story.5:
      say: S सिल्वा_काका=mr-silva | O शिडी=ladder | V आणतात=bring | L2 आणि=and | R3 कोणत्याही=any पत्रकाराला=journalist+to | V3 न=not:न सांगण्याचं=tell+of | V2 वचन=promise देतात=promise+PART .
      clauses: 2=main 3=O2
  questions:
    - लिओ हलायचा का थांबतो? | तो घाबरतो. | त्याला दुखापत होते. | त्याचा कोट अडकतो.
    - शेवटी शिडीची गरज कोणाला पडते? | लिओला. | मांजरीला. | शेजाऱ्यांच्या मुलाला.

in-what-order:
  title: कोणत्या क्रमाने
  patterns:
    earlier-past:
      name: त्याआधी काय घडले होते
      shape: S V+ला , तेव्हा S आधीच V+ला होता
      notes: earlier-past-with(होता) auxiliary-forms-tense(होता,PAST_PERFECT)
      forms:
        - झाला → झाला होता
        - केली → केली होती
        - झालं → झालं होतं
    time-limits:
      name: सुरुवात किंवा शेवट केव्हा ते सांगणे
      shape:
        - S V+ताच S V
        - S V+ईपर्यंत S V
      notes: as-soon-as-with(संपताच) until-with(पर्यंत)
      forms:
        - संपणे → संपताच
        - येणे → येताच
        - होणे → होईपर्यंत
        - मिळणे → मिळेपर्यंत
  sentences:
    earlier-past.1:
      say: S2 मी=i | P2 दूतावासात=embassy+to | V2 पोहोचलो=reach+PAST , | L तेव्हा=then:तेव्हा>when-link | S तो=it | T [ आधीच=already ] | V बंद=close:बंद_होणे झाला=close:बंद_होणे+PART होता=AUXILIARY+PAST_PERFECT@earlier-past-with(होता) .
      also: (S2 P2) V2 , L (S T) V
      not: होता > आहे / होईल @tense-matches-time / होती @verb-agrees-gender
    earlier-past.2:
      say: E मियाच्या=mia+of | V लक्षात=realize आलं=realize+PART+PAST | L2 [ की=that-clause ] | S2 तिने=she+ERGATIVE | O2 ग्राहकाच्या=client+of प्रश्नाचा=question+of | V2 चुकीचा_अर्थ=misunderstand घेतला=misunderstand+PART होता=AUXILIARY+PAST_PERFECT@earlier-past-with(होता) .
      clauses: 2=S
      also: E V L2 O2 S2 V2
    earlier-past.3:
      say: S2 प्लंबर=plumber | V2 आला=come+PAST>arrive , | L तेव्हा=then:तेव्हा>when-link | S आम्ही=we | O गळती=leak-noun | T [ आधीच=already ] | V दुरुस्त=fix केली=fix+PART होती=AUXILIARY+PAST_PERFECT@earlier-past-with(होती) .
      also: S2 V2 , L (S O T) V
      not: होती > आहे @tense-matches-time / होतो / होता @verb-agrees-with-object
    earlier-past.4:
      say: O2 जीवशास्त्र=biology | V2 शिकायला=study | V2b सुरुवात=start:सुरुवात_करणे करण्याआधी=start:सुरुवात_करणे+PART+before | S [ तू=you ] | T कधी=ever | O सूक्ष्मदर्शक=microscope | V वापरला=use होतास=AUXILIARY+PAST_PERFECT@earlier-past-with(होतास) | X [ का=QUESTION ] ?
      also:
        - (O2-V2-V2b S) (T O) V X
        - S T O2 V2 V2b O V X
    earlier-past.5:
      say: S प्रवासी=passenger | C संतापलेले=furious | V होते=be+PAST , | L2 कारण=because | S2 त्यांचं=their सामान=belongings | V2 गायब=vanish झालं=vanish+PART होतं=AUXILIARY+PAST_PERFECT@earlier-past-with(होतं) .
      not: झालं होतं > होईल होतं / होणे होतं @auxiliary-forms-tense(होतं,PAST_PERFECT) / झाली होती @verb-agrees-gender
    time-limits.1:
      say: S2 चर्चासत्र=seminar | V2 संपताच=end-verb+as-soon-as+CONVERB@as-soon-as-with(संपताच) | S [ मी=i ] | R तुला=you+DATIVE | V फोन=call करेन=call+PART+FUTURE .
      also: (S2-V2 S R) V
      not: संपताच > संपेलच / संपणेच / संपतंच @form-of-word(संपणे,संपताच)
    time-limits.2:
      say: O मिश्रण=mixture | C2 एकजीव=smooth | V2 होईपर्यंत=become+until+CONVERB@until-with(पर्यंत) | M हलकेच=gently | V ढवळ=stir+IMPERATIVE .
      also: (O C2-V2 M) V
      not: होईपर्यंत > होणेपर्यंत / झालंपर्यंत / होतंपर्यंत @form-of-word(होणे,होईपर्यंत)
    time-limits.3:
      say: S2 संगीत_संचालिका=conductor+FEMININE | V2 समोर=appear येताच=appear+PART+as-soon-as+CONVERB@as-soon-as-with(येताच) | S प्रेक्षक=audience | V टाळ्या=clap वाजवू=clap+PART | Vb लागले=begin:लागणे+PAST .
      also: S S2 V2 V Vb
      not: येताच > येईलच / येणेच / येतेच @form-of-word(येणे,येताच)
    time-limits.4:
      say: S2 पेमेंट=payment | V2 मिळेपर्यंत=receive+until+CONVERB@until-with(पर्यंत) | S आम्ही=we | O प्रकल्प=project | V सुरू=start:सुरू_करणे करू=start:सुरू_करणे+PART | Vb शकत=can | X नाही=not .
      also:
        - (S2-V2 S O) V Vb X
        - (S2-V2 S O) V X Vb
    time-limits.5:
      say: S2 सिग्नल=traffic-light | C2 हिरवा=green | V2 होईपर्यंत=become+until+CONVERB@until-with(पर्यंत) | S पादचाऱ्यांनी=pedestrian+PLURAL+ERGATIVE | M संयमाने=patiently | V वाट=wait पाहिली=wait+PART+PAST .
      also: (S2-C2-V2 S M) V
    story.1:
      say: T2 पहाटे=dawn+at | S2 लॅपटॉप=laptop | M2 अचानक=suddenly | V2 बिघडेपर्यंत=break-down+until+CONVERB | S नीना=nina | O आपल्या=own>her प्रबंधावर=thesis+on | V काम=work करत=work+PART होती=AUXILIARY+PAST .
    story.2:
      say: S तिने=she+ERGATIVE | T कधीच=never | O बॅकअप=backup | V घेतला=take>make नव्हता=AUXILIARY+PAST_PERFECT+not , | L2 म्हणून=so | S2 तिने=she+ERGATIVE | M2 रडत_रडत=cry>tear | R2 टॉमला=tom+to | V2 फोन=call केला=call+PART+PAST .
      clauses: 2=main
    story.3:
      say: O2 बातमी=news | V2 ऐकताच=hear+as-soon-as+CONVERB | S त्याने=he+ERGATIVE | R तिला=she+to | O एक=INDEFINITE छापलेली=print प्रत=copy | V आणून=bring दिली=give+PAST .
    story.4:
      say: S ती=she | V विसरली=forget होती=AUXILIARY+PAST_PERFECT | L2 की=that-clause | S2 तिने=she+ERGATIVE | T2 रविवारी=sunday+on | R2 त्याला=he+to | O2 मसुदा=draft | V2 पाठवला=send होता=AUXILIARY+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: E मला=i+DATIVE | S काहीच=nothing | V समजलं=understand+PAST | X नाही=not , | L2 पण=but | S2 मी=i | O2 तो=it | R2 प्रत्येक=every:प्रत्येक ग्राहकाला=customer+to | M2 अभिमानाने=proudly | V2 दाखवत=show आहे=AUXILIARY !
      clauses: 2=main
  questions:
    - नीना काय विसरली होती? | टॉमकडे मसुदा आहे हे. | आपला पासवर्ड. | परीक्षेची तारीख.
    - टॉम प्रबंधाचं काय करत आहे? | तो ग्राहकांना दाखवत आहे. | त्यातल्या चुका सुधारत आहे. | त्यावर पाककृती लिहीत आहे.

making-a-case:
  title: बाजू मांडणे
  patterns:
    adding-a-point:
      name: आणखी जोरदार मुद्दा जोडणे
      shape: S फक्त C+च नाही , तर C+सुद्धा आहे
      notes: not-only-with(फक्त,सुद्धा) fixed-pair(नाही,तर)
      forms:
        - स्वच्छ → फक्त स्वच्छच नाही
        - स्वस्त → तर स्वस्तसुद्धा
    one-or-none:
      name: दोनपैकी एक, किंवा एकही नाही
      shape:
        - एकतर … किंवा …
        - ना … ना …
      notes: either-or-with(एकतर) neither-nor-with(ना)
  sentences:
    adding-a-point.1:
      say: S हा=this फ्लॅट=apartment | C [ फक्त=only ] आरामशीरच=cozy+EMPHASIS | V नाही=be+not , | L2 [ तर=but-rather@not-only-with(फक्त,सुद्धा) ] | C2 परवडणारासुद्धा=affordable+also | V2 आहे=be .
      clauses: 2=main
      not: तर > जर / किंवा / म्हणून @fixed-pair(नाही,तर)
    adding-a-point.2:
      say: S सौर=solar ऊर्जा=energy | M कोळशापेक्षा=coal+than | C [ फक्त=only ] स्वच्छच=clean+EMPHASIS | V नाही=be+not , | L2 [ तर=but-rather@not-only-with(फक्त,सुद्धा) ] | C2 स्वस्तसुद्धा=cheap+also | V2 आहे=be .
      clauses: 2=main
      also:
        - M S C V , L2 C2 V2
        - S C V , L2 M C2 V2
        - सौर ऊर्जा फक्त कोळशापेक्षा स्वच्छच नाही, तर स्वस्तसुद्धा आहे.
      not: नाही > नको / नये / नका @negation-with(नाही)
    adding-a-point.3:
      say: S तुम्ही=you:तुम्ही | Xb [ फक्त=only ] | O अडचण=problem | V ओळखलीच=identify+PAST+EMPHASIS | X नाही=not , | L2 [ तर=but-rather@not-only-with(फक्त,सुद्धा) ] | O2 उपायसुद्धा=solution+also | V2 शोधला=find:शोधणे+PAST .
      clauses: 2=main
      also: S O Xb V X , L2 O2 V2
    adding-a-point.4:
      say: S लसी=vaccine+PLURAL | O [ फक्त=only ] आपल्या=our:आपला मुलांचंच=child+PLURAL+of+EMPHASIS नाही=not , | Ob [ तर=but-rather@not-only-with(फक्त,तर) ] संपूर्ण=whole समाजाचं=community+of | V संरक्षण=protect करतात=protect+PART .
      also: O , Ob S V
      not: तर > जर / की / कारण @fixed-pair(नाही,तर)
    adding-a-point.5:
      say: S ती=she | C [ फक्त=only ] माझी=my सहकारीच=colleague+EMPHASIS | V नाही=be+not , | L2 [ तर=but-rather@not-only-with(फक्त,सुद्धा) ] | C2 [ माझी=my ] सर्वात=most जवळची=close-adj मैत्रीणसुद्धा=friend:मैत्रीण+also | V2 आहे=be .
      clauses: 2=main
      also: ती माझी फक्त सहकारीच नाही, तर माझी सर्वात जवळची मैत्रीणसुद्धा आहे.
    one-or-none.1:
      say: S आपण=we:आपण | L [ एकतर=either@either-or-with(एकतर) ] | O परिषद=conference | V पुढे=postpone ढकलू=postpone+PART | Vb शकतो=can | L2 किंवा=or | O2 [ ती=it ] | M2 ऑनलाइन=online | V2 घेऊ=hold-event:घेणे | V2b शकतो=can .
      clauses: 2=main
      also:
        - (S L O) V Vb L2 O2 M2 V2 V2b
        - (S L O) M2 V2 V2b L2 O2 V Vb
        - (S L O) V L2 O2 M2 V2 V2b ~Vb
      not: किंवा > ना / पेक्षा / पण @fixed-pair(एकतर,किंवा)
    one-or-none.2:
      say: E माझ्याकडे=i+at | M भांडणासाठी=argument-quarrel+for | S ना=neither@neither-nor-with(ना) वेळ=time | V आहे=be>have , | Sb@long-phrase-last ना=nor ताकद=strength>energy .
      also: (E M) (S V , Sb / Sb V , S / S , Sb V / Sb , S V)
      not: ना ताकद > किंवा ताकद / पण ताकद / एकतर ताकद @neither-nor-with(ना)
    one-or-none.3:
      say: S [ तुम्ही=you:तुम्ही ] | O [ तुमचा=your:तुमचा ] अर्ज=application | M [ एकतर=either@either-or-with(एकतर) ] ऑनलाइन=online किंवा=or प्रत्यक्ष=in-person | V सादर=submit करू=submit+PART | Vb शकता=can .
      also:
        - (S O M) V Vb
        - तुम्ही तुमचा अर्ज एकतर प्रत्यक्ष किंवा ऑनलाइन सादर करू शकता.
        - तुम्ही एकतर तुमचा अर्ज ऑनलाइन किंवा प्रत्यक्ष सादर करू शकता.
        - तुम्ही तुमचा अर्ज एकतर ऑनलाइन सादर करू शकता किंवा प्रत्यक्ष.
        - तुमचा अर्ज तुम्ही एकतर प्रत्यक्ष किंवा ऑनलाइन सादर करू शकता.
    one-or-none.4:
      say: O माझ्या=my तक्रारीला=complaint+to | S ना=neither@neither-nor-with(ना) विक्रेत्याने=seller+ERGATIVE | V उत्तर=answer दिलं=answer+PART+PAST , | Sb@long-phrase-last ना=nor उत्पादकाने=manufacturer+ERGATIVE .
      also:
        - (S Sb) O V
        - O (S Sb) V
        - S O V , Sb
        - (O Sb) V , S
        - Sb O V , S
    one-or-none.5:
      say: L एकतर=either@either-or-with(एकतर) | S हा=this थर्मामीटर=thermometer | C सदोष=faulty | V आहे=be | L2 किंवा=or | E2 तुला=you+DATIVE | S2 खूप=very>high ताप=fever | V2 आहे=be>have .
      clauses: 2=main
      also:
        - L E2 S2 V2 L2 S C V
        - S L C V L2 E2 S2 V2
      not: किंवा > पेक्षा / ना / मुळे @fixed-pair(एकतर,किंवा)
    story.1:
      say: P टॉमच्या=tom+of नव्या=new गोड_पदार्थात=dessert+in | S फक्त=only पीचच=peach+EMPHASIS नाही=not , | Sb तर=but-rather ऑलिव्हसुद्धा=olive+also | V आहेत=be>contain .
    story.2:
      say: S मिया=mia किंवा=or लिओ=leo कोणीही=nobody>neither | O एका=one चमच्यापेक्षा=spoon+than>spoonful जास्त=more | V खाऊ=eat | Vb शकत=can | X नाही=not .
    story.3:
      say: X खरं_सांगायचं_तर=frankly , | S तू=you | L एकतर=either | O पाककृती=recipe | V बदलली=change | Vb पाहिजे=must:पाहिजे | L2 किंवा=or | O2 जास्त=more धाडसी=brave मित्र=friend | V2 शोधले=find:शोधणे | V2b पाहिजेत=must:पाहिजे .
      clauses: 2=main
    story.4:
      say: S किंचित=slightly दुखावलेला=offended टॉम=tom | O थोडं=a-little>some व्हिनेगर=vinegar | V घालतो=add | L2 आणि=and | O2 तो=that गोड_पदार्थ=dessert | C2 सॅलड=salad म्हणून=as:म्हणून | V2 वाढतो=serve .
      clauses: 2=main
    story.5:
      say: S त्याचे=his मित्र=friend | O सगळं=everything | V खातात=eat | L2 आणि=and | O2 त्याला=he+OBJECT | C2 प्रतिभावंत=genius | V2 म्हणतात=call-name .
      clauses: 2=main
  questions:
    - टॉम त्या पदार्थात काय घालतो? | व्हिनेगर. | मध. | साय.
    - मिया आणि लिओला सॅलड कसं वाटतं? | त्यांना ते खूप आवडतं. | ते फारच आंबट वाटतं. | ते फारच गोड वाटतं.

adding-detail:
  title: तपशील जोडणे
  patterns:
    owner-or-place:
      name: मालकी किंवा ठिकाणावरून वर्णन
      shape:
        - ज्याचा S V , त्याला … V
        - … जिथे S V
      notes: whose-with(ज्याचा) where-clause-with(जिथे) relative-correlative(ज्या,त्या)
      forms:
        - जो → ज्याचा
        - जी → जिचा
        - जे → ज्यांचा
    extra-information:
      name: जाता जाता माहिती देणे
      shape:
        - … V+लेला S … V
        - S , जो … V , … V
      notes: extra-information relative-by-verb-form(असलेला) relative-with(जो)
      forms:
        - आहे → असलेला
        - करतो → करणारा
        - जो → जी, जे
  sentences:
    owner-or-place.1:
      say: E माझी=my>i | S एक=INDEFINITE सहकारी=colleague | V आहे=be>have , | S2@relative-word-first जिची=whose-link+FEMININE@whose-with(जिची) मुलगी=daughter | O2 चेलो=cello | V2 वाजवते=play-music .
      clauses: 2=in-S
      not: जिची > कोणाची @word-for-this-sense(जिची,कोणाची) / जिचा @possessive-agrees / जिला @whose-with(जिची)
    owner-or-place.2:
      say: S हीच=this+EMPHASIS | C ती=that बंगली=cottage | V [ आहे=be ] , | P2 जिथे=where-link@where-clause-with(जिथे) | S2 आम्ही=we | O2 [ आमचा=our ] पहिला=first उन्हाळा=summer | M2 एकत्र=together | V2 घालवला=spend-time+PAST .
      clauses: 2=in-C
      also:
        - S C V , P2 S2 M2 O2 V2
        - (P2 S2) (O2 M2) V2 , C S V
        - जिथे आम्ही आमचा पहिला उन्हाळा एकत्र घालवला, ती हीच बंगली आहे.
        - C S V , P2 S2 (O2 M2) V2
        - S V C , P2 S2 (O2 M2) V2
        - हीच बंगली आहे, जिथे आम्ही आमचा पहिला उन्हाळा एकत्र घालवला.
      not: जिथे > कुठे @word-for-this-sense(जिथे,कुठे) / जी / जिचा @where-clause-with(जिथे)
    owner-or-place.3:
      say: S2 ज्या=RELATIVE>whose-link@relative-correlative(ज्या,त्यांना) प्रवाशांची=passenger+PLURAL+of उड्डाणं=flight+PLURAL | V2 रद्द=cancel झाली=become+PAST , | E त्यांना=they+DATIVE>passenger | S नुकसानभरपाई=compensation | V मिळेल=receive+FUTURE .
      clauses: 2=in-E
      not: ज्या > जो @form-needed(OBLIQUE) / कोणत्या / कोणाची @relative-correlative(ज्या,त्यांना)
    owner-or-place.4:
      say: P2 जिथे=where-link@where-clause-with(जिथे) | E2 [ मला=i+DATIVE ] | S2 स्कूटर=scooter | V2 भाड्याने=rent-verb मिळेल=get+FUTURE | S अशी=such [ एखादी=INDEFINITE ] जागा=place | E [ तुम्हाला=you:तुम्ही+DATIVE ] | V माहीत=know आहे=know+PART | X [ का=QUESTION ] ?
      clauses: 2=in-S
      also:
        - (E S) V X , P2 E2 S2 V2
        - E P2 E2 S2 V2 S V X
        - E2 P2 S2 V2 S E V X
        - (E E2-S2-V2-S) V X ~P2
        - तुम्हाला एखादी जागा माहीत आहे का, जिथे मला स्कूटर भाड्याने मिळेल?
        - तुम्हाला एखादी अशी जागा माहीत आहे का, जिथे मला स्कूटर भाड्याने मिळेल?
        - तुम्हाला अशी एखादी जागा माहीत आहे का, जिथे मला भाड्याने स्कूटर मिळेल?
        - जिथे मला भाड्याने स्कूटर मिळेल अशी एखादी जागा तुम्हाला माहीत आहे का?
        - मला भाड्याने स्कूटर मिळेल अशी एखादी जागा तुम्हाला माहीत आहे का?
    owner-or-place.5:
      say: S2 ज्याची=whose-link@whose-with(ज्याची) पहिली=first कादंबरी=novel | C2 बेस्टसेलर=bestseller | V2 झाली=become+PAST , | O अशा=such [ एका=INDEFINITE ] लेखकाची=author+of | S लिओने=leo+ERGATIVE | V मुलाखत=interview-verb घेतली=interview-verb+PART+PAST .
      clauses: 2=in-O
      also:
        - S O V , S2 C2 V2
        - S S2 C2 V2 O V
        - ज्याची पहिली कादंबरी बेस्टसेलर झाली, अशा एका लेखकाची मुलाखत लिओने घेतली.
        - लिओने एका लेखकाची मुलाखत घेतली, ज्याची पहिली कादंबरी बेस्टसेलर झाली.
        - लिओने एका अशा लेखकाची मुलाखत घेतली, ज्याची पहिली कादंबरी बेस्टसेलर झाली.
    extra-information.1:
      say: C2 निवृत्त=retired इंजिनिअर=engineer | V2 असलेल्या=be+ATTRIBUTIVE@extra-information | S [ माझ्या=my ] शेजाऱ्यांनी=neighbor+HONORIFIC+ERGATIVE | O माझी=my दुर्बीण=telescope | V दुरुस्त=repair केली=repair+PART+PAST .
      clauses: 2=in-S
      also:
        - O C2 V2 S V
        - माझ्या निवृत्त इंजिनिअर असलेल्या शेजाऱ्यांनी माझी दुर्बीण दुरुस्त केली.
      not: असलेल्या > आहे / असणे @relative-by-verb-form(असलेल्या) / असलेली @adjective-agrees
    extra-information.2:
      say: T2 [ अनेक=many:अनेक ] दशकं=decade+PLURAL | C2 रिकामी=empty | V2 असलेली=be+ATTRIBUTIVE@extra-information | S जुनी=old गिरणी=mill | T आता=now | C संग्रहालय=museum | V आहे=be .
      clauses: 2=in-S
      also: T T2 C2 V2 S C V
      not: असलेली > असलेला @adjective-agrees / असणे / असतो @relative-by-verb-form(असलेली)
    extra-information.3:
      say: T2 क्वचितच=seldom | O2 कोणाचं=anyone+of | V2 कौतुक=praise करणाऱ्या=praise+PART+ATTRIBUTIVE@extra-information | S नोवाक_मॅडमनी=ms-novak+ERGATIVE | O माझ्या=my रेखाटनाला=sketch+OBJECT | C उत्कृष्ट_कलाकृती=masterpiece | V म्हटलं=call-name+PAST .
      clauses: 2=in-S
      also:
        - O2 T2 V2 S O C V
        - O (T2 O2) V2 S C V
        - कोणाचं कौतुक क्वचितच करणाऱ्या नोवाक मॅडमनी माझ्या रेखाटनाला उत्कृष्ट कलाकृती म्हटलं.
    extra-information.4:
      say: S2 मी=i | P2 भारतात=india+in | V2 [ विकत=buy ] घेतलेलं=buy+PART+ATTRIBUTIVE@extra-information | S हे=this कापड=fabric | M हाताने=hand+by | V रंगवलेलं=dye आहे=AUXILIARY .
      clauses: 2=in-S
      also:
        - P2 S2 V2 S M V
        - हे मी भारतात विकत घेतलेलं कापड हाताने रंगवलेलं आहे.
    extra-information.5:
      say: S लिओ=leo | T बऱ्याचदा=often | P कैरोला=cairo+to | V परत=back>return जातो=go>return , | P2@relative-word-first जिथे=where-link@extra-information | S2 त्याने=he+ERGATIVE | T2 एकेकाळी=once-formerly | O2 पत्रकारितेचा=journalism+of | V2 अभ्यास=study:अभ्यास_करणे केला=study:अभ्यास_करणे+PART [ होता=AUXILIARY+PAST ] .
      clauses: 2=in-P
      also:
        - (S T P) V , P2 (S2 T2) O2 V2
        - लिओ बऱ्याचदा परत कैरोला जातो, जिथे त्याने एकेकाळी पत्रकारितेचा अभ्यास केला होता.
      not: जिथे > कुठे @word-for-this-sense(जिथे,कुठे) / जो / ज्याचा @where-clause-with(जिथे)
    story.1:
      say: S2 जुन्या=old पुस्तकांचं=book+PLURAL+of | V2 वेड=adore:वेड_असणे असलेल्या=be+ATTRIBUTIVE | E मियाला=mia+DATIVE | P बाजारात=market+in | Pb अशाच=such+EMPHASIS एका=one पुस्तकात=book+in | S एक=INDEFINITE फोटो=photo | V सापडतो=find .
      clauses: 2=in-E
    story.2:
      say: Pb फोटोत=photo+in>it , | S2 सिल्वा_काका=mr-silva | V2 राहतात=live | P त्या=that घराच्या=house+of ओसरीवर=porch+on | S एक=INDEFINITE तरुण=young स्त्री=woman:स्त्री | V दिसते=see:दिसणे>show .
      clauses: 2=in-P
    story.3:
      say: S मिया=mia | O तो=that फोटो=photo | R सिल्वा_काकांकडे=mr-silva+to | V आणते=bring | L2 आणि=and | S2 ते=he+HONORIFIC | M2 काही_न_बोलता=silently>silence | O2 तो=it | V2 न्याहाळत=gaze राहतात=continue .
      clauses: 2=main
    story.4:
      say: S ही=this | C माझी=my बायको=wife | V आहे=be , | O2@relative-word-first जिचं=whose-link आवडतं=favorite पुस्तक=book | S2 मी=i | T2 चाळीस=forty वर्षांपूर्वी=year+ago | R2 कोणालातरी=someone+to | V2 वाचायला=read दिलं=give>lend होतं=AUXILIARY+PAST .
      clauses: 2=in-C
    story.5:
      say: T दुसऱ्या=second>next दिवशी=day+on सकाळी=morning+in | E त्यांना=he+HONORIFIC+DATIVE | P ओसरीवर=porch+on | M मियाच्या=mia+of चिठ्ठीबरोबर=note+with | S ते=that पुस्तक=book | V सापडतं=find .
  questions:
    - त्या पुस्तकाचं काय झालं होतं? | सिल्वा काकांनी ते वाचायला दिलं होतं. | त्यांच्या बायकोने ते विकलं होतं. | चोराने ते नेलं होतं.
    - दुसऱ्या दिवशी सकाळी सिल्वा काकांना काय सापडतं? | बायकोचं आवडतं पुस्तक. | आणखी एक फोटो. | एक जुनं पत्र.

decisions:
  title: निर्णय
  patterns:
    action-left-out:
      name: एखादी क्रिया बदलणे किंवा वगळणे
      shape:
        - V+ण्याऐवजी S V
        - न V+ता S V
      notes: instead-with(ऐवजी) without-doing-with(न)
      forms:
        - घेणे → घेण्याऐवजी, न घेता
        - वाचणे → वाचण्याऐवजी, न वाचता
    preferring-an-action:
      name: एका क्रियेपेक्षा दुसरी पसंत करणे
      shape: V+ण्यापेक्षा S V+णं पसंत करतो
      notes: preference-with(पेक्षा) action-as-noun-with(करणं)
      forms:
        - जाणे → जाण्यापेक्षा
        - चालणे → चालणं पसंत करेन
  sentences:
    action-left-out.1:
      say: O2 नवा=new लॅपटॉप=laptop | V2 [ विकत=buy ] घेण्याऐवजी=buy+PART+instead-of@instead-with(ऐवजी) | S मी=i | O जुनाच=old+EMPHASIS | V दुरुस्त=repair केला=repair+PART+PAST .
      also:
        - S O2 V2 O V
        - नवा विकत घेण्याऐवजी मी जुनाच लॅपटॉप दुरुस्त केला.
        - मी नवा विकत घेण्याऐवजी जुनाच लॅपटॉप दुरुस्त केला.
      not: घेण्याऐवजी > घेणेऐवजी / घेतलाऐवजी / घेऊनऐवजी @form-of-word(घेणे,घेण्याऐवजी)
    action-left-out.2:
      say: S त्याने=he+ERGATIVE | O2 वकिलाचा=lawyer+of | V2 सल्ला=consult न=not:न>without@without-doing-with(न) घेता=consult+PART+CONVERB | O भाडेकरारावर=lease+on | V सही=sign केली=sign+PART+PAST .
      also: (S O2-V2 O) V
      not: न घेता > नाही घेता / नको घेता @without-doing-with(न) / न घेतो @form-of-word(घेणे,घेता)
    action-left-out.3:
      say: R2 एकमेकांना=each-other+to | V2 दोष=blame देण्याऐवजी=blame+PART+instead-of@instead-with(ऐवजी) | S आपण=we:आपण | V सहकार्य=cooperate करायला=cooperate+PART | Vb हवं=should .
      also: S R2 V2 V Vb
    action-left-out.4:
      say: O2 उपशीर्षकं=subtitle+PLURAL | V2 न=not:न>without@without-doing-with(न) वाचता=read+CONVERB | E [ तुला=you+DATIVE ] | S हा=this चित्रपट=movie | V समजतो=understand | X [ का=QUESTION ] ?
      also: (O2-V2 E S) V X
      not: न वाचता > नाही वाचता @without-doing-with(न) / न वाचतो / न वाचणे @form-of-word(वाचणे,वाचता)
    action-left-out.5:
      say: O2 [ आपला=own>their ] पियानो=piano | V2 विकण्याऐवजी=sell+instead-of@instead-with(ऐवजी) | S त्यांनी=they+ERGATIVE | O [ तो=it ] | R [ एका=INDEFINITE ] शाळेला=school+to | V दान=donate केला=donate+PART+PAST .
      also: (O2-V2 S) (O R) V
    preferring-an-action.1:
      say: M गर्दीच्या=crowded बसने=bus+by जाण्यापेक्षा=go+than>take-transport+than@preference-with(पेक्षा) | S मी=i | O चालणं=walk+VERBAL_NOUN | V पसंत=prefer करेन=prefer+PART+FUTURE .
      also: S M O V
      not: जाण्यापेक्षा > जाणेपेक्षा / जातेपेक्षा / जाऊनपेक्षा @form-of-word(जाणे,जाण्यापेक्षा)
    preferring-an-action.2:
      say: E [ तुला=you+DATIVE ] | O कांदे=onion+PLURAL चिरायला=chop | V आवडेल=like+FUTURE>prefer | L2 की=or:की@word-for-this-sense(की,किंवा) | O2@repeat-left-out बटाटे=potato+PLURAL सोलायला=peel ?
      clauses: 2=main
      also:
        - E O2 V L2 O
        - E O L2 O2 V
    preferring-an-action.3:
      say: S अनेक=many:अनेक कर्मचारी=employee | M रोज=every:रोज+day:रोज ये-जा=commute करण्यापेक्षा=commute+PART+than@preference-with(पेक्षा) | O घरून=home+from काम=work करणं=work+PART+VERBAL_NOUN | V पसंत=prefer करतात=prefer+PART .
      also: M S O V
      not: करणं > करतो / करत / केलं @form-needed(VERBAL_NOUN)
    preferring-an-action.4:
      say: M [ आमच्या=our ] ग्राहकांना=client+PLURAL+OBJECT फसवण्यापेक्षा=deceive+than@preference-with(पेक्षा) | S आम्ही=we | O पैसे=money गमावणं=lose:गमावणे+VERBAL_NOUN | V पसंत=prefer करू=prefer+PART+FUTURE .
      also: S M O V
    preferring-an-action.5:
      say: S सारा=sara | M अडचणींबद्दल=problem+PLURAL+about तक्रार=complain करण्यापेक्षा=complain+PART+than@preference-with(पेक्षा) | O त्या=they सोडवणं=solve+VERBAL_NOUN | V पसंत=prefer करते=prefer+PART .
      also: M (S O) V
      not: करण्यापेक्षा > करतेपेक्षा / करणेपेक्षा / करूनपेक्षा @form-of-word(करणे,करण्यापेक्षा)
    story.1:
      say: S कॅनडामधलं=canada+in एक=INDEFINITE प्रतिष्ठित=prestigious हॉस्पिटल=hospital | R साराला=sara+to | O संचालक=director म्हणून=as:म्हणून चांगल्या_पगाराची=well-paid नोकरी=job | V देऊ=offer करतं=offer+PART .
    story.2:
      say: V2 आनंद=joy साजरा=celebrate करण्याऐवजी=celebrate+PART+instead-of | S ती=she | O3 एकही=one+even शब्द=word | V3 न=not:न>without बोलता=speak+CONVERB>say | O गच्ची=terrace | V झाडते=sweep .
    story.3:
      say: X खरं_सांगायचं_तर=frankly , | M दिवसभर=day+throughout बैठकांमध्ये=meeting+PLURAL+in बसण्यापेक्षा=sit+than | S मी=i | O रुग्णांवर=patient+PLURAL+on उपचार=treat-medically करणं=treat-medically+PART | V पसंत=prefer करेन=prefer+PART+FUTURE .
    story.4:
      say: L@linker-opens-sentence मग=then | S2 तू=you | P2 जिथे=where-link | C2 खूश=happy | V2 आहेस=be , | P त्याच=that+EMPHASIS शहरात=town+in | S आपण=we:आपण | V राहूया=stay+VOLITIONAL .
      clauses: 2=in-P
    story.5:
      say: S सारा=sara | C निश्चिंत=relieved | V होते=become>be | L2 आणि=and | S2 उमर=omar | V2 कबूल=confess करतो=confess+PART | L3 की=that-clause | X3 नाहीतरी=anyway | S3 त्याने=he+ERGATIVE | O3 त्यांचे=their पासपोर्ट=passport | V3 हरवलेच=lose+EMPHASIS आहेत=AUXILIARY .
      clauses: 2=main 3=O2
  questions:
    - साराला ती नोकरी का नको आहे? | तिला रुग्णांवर उपचार करणं जास्त आवडतं. | पगार कमी आहे. | कॅनडामध्ये फारच थंडी असते.
    - उमर काय कबूल करतो? | त्याने पासपोर्ट हरवले आहेत. | त्याने तिकिटं काढली आहेत. | त्याला विमानप्रवासाची भीती वाटते.

in-a-meeting:
  title: बैठकीत
  patterns:
    said-or-believed:
      name: काय म्हटले किंवा मानले जाते
      shape:
        - S … V असं म्हणतात
        - S … V असा अंदाज आहे
      notes: hearsay-with(म्हणतात) quotative-after-quote(असं)
      forms:
        - मानणे → असं मानलं जातं
        - अंदाज → असा अंदाज आहे
        - अपेक्षा → अशी अपेक्षा आहे
    recommending-and-insisting:
      name: शिफारस आणि आग्रह
      shape: S+ने O V+आवा असं S सुचवतो
      notes: demand-takes-form(SUBJUNCTIVE) verb-agrees-with-object quotative-after-quote(असं)
      forms:
        - घेणे → घ्यावा, घ्यावी, घ्यावं
        - वाढवणे → वाढवावा, वाढवावी, वाढवावं
  sentences:
    said-or-believed.1:
      say: S2 नव्या=new संचालिका=director+FEMININE | C2 खूप=very काटेकोर=demanding | V2 आहेत=be+HONORIFIC | L2 [ असं=QUOTATIVE ] | V म्हणतात=say+PLURAL@hearsay-with(म्हणतात) .
      clauses: 2=O
      also: L2 V , S2 C2 V2
      not: असं > असा / कसं / जसं @quotative-after-quote(असं)
    said-or-believed.2:
      say: T2 पुढच्या=next वर्षी=year+in | S2 आपला=our:आपला नफा=profit | M2 लक्षणीयरीत्या=significantly | V2 वाढेल=rise+FUTURE | L2 अशी=QUOTATIVE@word-agrees-with(अशी,अपेक्षा) | S अपेक्षा=expect | V आहे=be .
      clauses: 2=in-S
      also:
        - S2 T2 M2 V2 L2 S V
        - L2 S V , (T2 S2) M2 V2
        - S L2 V , (T2 S2) M2 V2
      not: अशी > असा / अशा / असे @word-agrees-with(अशी,अपेक्षा)
    said-or-believed.3:
      say: M2 सदोष=faulty केबलमुळे=cable+because-of | S2 आग=fire-blaze | V2 लागली=start:लागणे+PAST>cause | L2 असं=QUOTATIVE | V मानलं=believe:मानणे@hearsay-with(मानलं) जातं=PASSIVE .
      clauses: 2=S
      also:
        - S2 M2 V2 L2 V
        - L2 V , (M2 S2) V2
      not: मानलं जातं > मानलं येतं @passive-with(जाणे) / मानणे जातं / मानतो जातं @form-needed(PARTICIPLE)
    said-or-believed.4:
      say: S2 दोन्ही=both>two कंपन्या=company+PLURAL>corporation | O2 विलीनीकरणाची=merger+of | V2 योजना=plan>plan-verb आखत=plan-verb:आखणे आहेत=AUXILIARY | L2 अशी=QUOTATIVE | S बातमी=news>report-verb@hearsay-with(बातमी) | V आहे=be .
      clauses: 2=in-S
      also:
        - L2 S V , S2 O2 V2
        - S L2 V , S2 O2 V2
    said-or-believed.5:
      say: E2 प्रकल्पाला=project+DATIVE | S2 एक=one दशक=decade | V2 लागेल=take-time+FUTURE | L2 असा=QUOTATIVE@word-agrees-with(असा,अंदाज) | S अंदाज=estimate | V आहे=be .
      clauses: 2=in-S
      also:
        - L2 S V , E2 S2 V2
        - S L2 V , E2 S2 V2
    recommending-and-insisting.1:
      say: S2 तुम्ही=you:तुम्ही | O2 [ तुमच्या=your:तुमचा ] डेटाचा=data+of बॅकअप=backup | V2 घ्यावा=take+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) | L2 असं=QUOTATIVE>that-clause | S मी=i | V सुचवते=suggest>recommend .
      clauses: 2=O
      also:
        - S L2 V , S2 O2 V2
        - O2 S2 V2 L2 S V
        - S S2 O2 V2 L2 V
        - S V , S2 O2 V2 ~L2
      not: घ्यावा > घ्यावी @verb-agrees-with-object / घेणे / घेत @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S2 प्रत्येक=every:प्रत्येक कर्मचाऱ्याने=employee+ERGATIVE | C2 वक्तशीर=punctual | V2 असावं=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | L2 असा=QUOTATIVE>that-clause | E नोवाक_मॅडमचा=ms-novak+of | S आग्रह=insist | V असतो=be+HABITUAL .
      clauses: 2=in-S
      also:
        - E L2 S V , S2 C2 V2
        - E S2 C2 V2 L2 S V
        - E S V , S2 C2 V2 ~L2
      not: असावं > आहे / असतं / असेल @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.3:
      say: S मी=i | V सुचवते=suggest | L2 [ की=that-clause ] | S2 [ आपण=we:आपण ] | O2 जाहिरात=advertising मोहीम=campaign | T2 वसंत_ऋतूपर्यंत=spring+until | V2 पुढे=postpone ढकलावी=postpone+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 (S2 O2 T2) V2
    recommending-and-insisting.4:
      say: S कामगारांनी=worker+PLURAL+ERGATIVE | V मागणी=demand केली=demand+PART+PAST | L2 [ की=that-clause ] | S2 कंपनीने=company+ERGATIVE | O2 [ त्यांचं=their ] वेतन=wage | V2 वाढवावं=raise+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: वाढवावं > वाढवेल / वाढवते @demand-takes-form(SUBJUNCTIVE) / वाढवावी @verb-agrees-with-object
    recommending-and-insisting.5:
      say: S2 मी=i | O2 दुसरा=other पुरवठादार=supplier | V2 शोधावा=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | L2 असं=QUOTATIVE>that-clause | S [ तुम्ही=you:तुम्ही ] | V सुचवता=suggest>recommend | X [ का=QUESTION ] ?
      clauses: 2=O
      also:
        - S S2 O2 V2 L2 V X
        - S L2 V X , S2 O2 V2
        - S V X , S2 O2 V2 ~L2
    story.1:
      say: C3 श्रीमंत=wealthy बँकर=banker | V3 असलेल्या=be+ATTRIBUTIVE | E2 नव्या=new ग्राहकांना=client+HONORIFIC+DATIVE | S2 वाट=wait पाहणं=wait+PART | V2 अजिबात=anything-but:अजिबात आवडत=like>hate | X2 नाही=not | L2 असं=QUOTATIVE | V म्हणतात=say .
      clauses: 2=O 3=in-E2
    story.2:
      say: S2 तुम्ही=you:तुम्ही | T2 उद्या=tomorrow | T2b ठीक=precisely नऊ=nine वाजता=oclock+at | P2 इथे=here | V2 असावं=be+SUBJUNCTIVE | L2 असा=QUOTATIVE>that-clause | S माझा=my>i आग्रह=insist | V आहे=be .
      clauses: 2=in-S
    story.3:
      say: S मिया=mia | T वीस=twenty मिनिटं=minute+PLURAL उशिरा=late-adv | V पोहोचते=arrive | L2 आणि=and | M2 घाबरत_घाबरत=nervously | P2 रिकाम्या=empty बैठकीच्या_खोलीत=conference-room+into | V2 शिरते=enter .
      clauses: 2=main
    story.4:
      say: M माझ्यामुळे=i+because-of | S आपण=we:आपण | O ग्राहक=client | V गमावला=lose:गमावणे+PAST | X का=QUESTION ?
    story.5:
      say: S ते=he+HONORIFIC | T दहा=ten वाजता=oclock+at | V येणार=come+FUTURE>expect आहेत=AUXILIARY , | L2 पण=but | S2 मी=i | O2 नऊ=nine | V2 म्हणाले=say+PAST , | L3 कारण=because | S3 मी=i | O3 तुम्हाला=you:तुम्ही+OBJECT | M3 चांगलं=well | V3 ओळखते=know-person>know .
      clauses: 2=main 3=under-2
  questions:
    - मियाला किती उशीर होतो? | वीस मिनिटं. | पाच मिनिटं. | एक तास.
    - ग्राहक तिथे का नाहीत? | बैठक नंतर सुरू होणार आहे. | ते आधीच निघून गेले आहेत. | त्यांची ट्रेन चुकली.

two-sides:
  title: दोन बाजू
  patterns:
    contrasting-facts:
      name: दोन गोष्टींमधला फरक
      shape: S … V , तर S … V
      notes: whereas-with(तर) parallel-halves
    despite-obstacles:
      name: अडथळा असूनही जे खरे राहते
      shape:
        - S असूनही S V
        - S V+ला तरी S V
      notes: despite-with(असूनही) even-if-with(तरी)
      forms:
        - असणे → असूनही
        - येणे → येऊनही
        - वाटणे → वाटलं तरी
  sentences:
    contrasting-facts.1:
      say: S उमर=omar | C आशावादी=optimist | V आहे=be , | L2 तर=whereas@whereas-with(तर) | S2 त्याची=his बायको=wife | C2 निराशावादी=pessimist | V2 [ आहे=be ] .
      clauses: 2=main
      also: S C , L2 S2 C2 V2 ~V
      not: तर > जर / ऐवजी / पेक्षा @whereas-with(तर)
    contrasting-facts.2:
      say: E मला=i+DATIVE | S समकालीन=contemporary वास्तुकला=architecture | V आवडते=like , | L2 तर=whereas@whereas-with(तर) | E2 माझ्या=my मोठ्या_भावाला=older-brother+DATIVE | S2 मध्ययुगीन=medieval किल्ले=castle+PLURAL | V2 [ जास्त=more ] आवडतात=like>prefer .
      clauses: 2=main
      also: E2 S2 V2 , L2 E S V
    contrasting-facts.3:
      say: S शहरी=urban लोकसंख्या=population | V वाढत=grow+PROGRESSIVE आहे=AUXILIARY , | L2 तर=whereas@whereas-with(तर) | S2 ग्रामीण=rural [ लोकसंख्या=population ] | V2 घटत=shrink+PROGRESSIVE आहे=AUXILIARY .
      clauses: 2=main
      also: S2 V2 , L2 S V
      not: तर > जर / ऐवजी / पेक्षा @whereas-with(तर)
    contrasting-facts.4:
      say: E तुला=you+DATIVE | S ठरावीक=fixed पगार=salary | V मिळतो=get>have , | L2 तर=whereas@whereas-with(तर) | S2 माझं=my उत्पन्न=income | T2 दर=every महिन्याला=month+DATIVE | V2 बदलतं=change-intransitive .
      clauses: 2=main
      also:
        - E S V , L2 T2 S2 V2
        - (S2 T2) V2 , L2 E S V
    contrasting-facts.5:
      say: S घुबडं=owl+PLURAL | T सहसा=usually | Tb रात्री=night+at | V शिकार=hunt करतात=hunt+PART , | L2 तर=whereas@whereas-with(तर) | S2 गरुड=eagle | T2 दिवसा=daytime+in | V2 [ शिकार=hunt करतात=hunt+PART ] .
      clauses: 2=main
      also:
        - T S Tb V , L2 S2 T2 V2
        - S T Tb , L2 S2 T2 V ~V2
        - S2 T2 V , L2 S T Tb V2
      not: तर > जर / पेक्षा / ऐवजी @whereas-with(तर)
    despite-obstacles.1:
      say: S2 मुसळधार=heavy-intense पाऊस=rain | V2 असूनही=be+despite+CONVERB@despite-with(असूनही) | S तिने=she+ERGATIVE | O [ आपली=own>her ] पहिली=first मॅरेथॉन=marathon | V पूर्ण=finish:पूर्ण_करणे केली=finish:पूर्ण_करणे+PART+PAST .
      also: (S2-V2 S O) V
      not: असूनही > आहेही / असणेही / असेलही @despite-with(असूनही)
    despite-obstacles.2:
      say: L2 [ जरी=even-if ] | O2 माझी=my कादंबरी=novel | S2 कोणीही=nobody | V2 प्रकाशित=publish केली=publish+PART+PAST | X2 नाही=not , | L तरी=nevertheless:तरी@even-if-with(तरी) | S मी=i | V लिहीत=write | Vb राहीन=continue+FUTURE .
      also:
        - (L2 O2 S2) V2 X2 , L S V Vb
        - S V Vb , (L2 O2 S2) V2 X2 L
        - जरी माझी कादंबरी कोणीही प्रकाशित नाही केली, तरी मी लिहीत राहीन.
        - जरी कोणीही माझी कादंबरी प्रकाशित नाही केली, तरी मी लिहीत राहीन.
      not: तरी > कारण / की / जर @fixed-pair(जरी,तरी)
    despite-obstacles.3:
      say: S2 पेन्शन=pension | C2 बेताची=modest-small | V2 असूनही=be+despite+CONVERB@despite-with(असूनही) | S ते=he+HONORIFIC | R [ आपल्या=own>his ] शेजाऱ्यांना=neighbor+PLURAL+to | T नेहमी=always | M उदारपणे=generously | V मदत=help करतात=help+PART .
      also:
        - (S2 C2) V2 S (R T M) V
        - S (S2 C2) V2 (R T M) V
    despite-obstacles.4:
      say: S2 नियम=rule | C2 निरर्थक=absurd | V2 वाटले=seem+PAST | L तरी=nevertheless:तरी>even-if@even-if-with(तरी) | S [ तुम्ही=you-plural ] | O [ ते=they ] | V पाळले=obey | Vb पाहिजेत=must:पाहिजे .
      also:
        - S2 C2 V2 L O S V Vb
        - C2 V2 L (S S2) V Vb ~O
        - O C2 V2 L S S2 V Vb
        - S S2 C2 V2 L O V Vb
        - S S2 V Vb , O C2 V2 L
      not: वाटले > वाटणे / वाटत / वाटू @verb-form-before(तरी,PAST)
    despite-obstacles.5:
      say: S2 अनेक=several अडथळे=setback+PLURAL | V2 येऊनही=come+despite+CONVERB@despite-with(येऊनही) | S आम्ही=we | M परिणामाबद्दल=outcome+about | T अजूनही=still | C आशावादी=optimistic | V आहोत=be .
      also:
        - S2 V2 (S M T) C V
        - S S2 V2 (M T) C V
    story.1:
      say: E नीनाला=nina+DATIVE | O तारे=star+PLURAL | V पाहायचे=watch+want आहेत=AUXILIARY , | L2 तर=whereas | E2 लिओला=leo+DATIVE | P2 शेकोटीजवळ=fireplace+near | V2 बसून=sit राहायचं=stay+want आहे=AUXILIARY .
      clauses: 2=main
    story.2:
      say: E2 एकटीला=alone+DATIVE | V2 जावं=go | V2b लागलं=must+PAST | L तरी=nevertheless:तरी>even-if | S मी=i | P टेकडीवर=hill+on | V जाणारच=go+FUTURE+EMPHASIS .
    story.3:
      say: S2 बर्फासारखा_गार=icy वारा=wind | V2 असूनही=be+despite+CONVERB | S लिओ=leo | O तिची=her दुर्बीण=telescope | V वाहून=carry नेतो=carry+PART | L3 आणि=and | T3 सतत=constantly | V3 कुरकुरतो=grumble .
      clauses: 3=main
    story.4:
      say: P माथ्यावर=top+on | S तो=he | M दुर्बिणीतून=telescope+through | V बघतो=look | L2 आणि=and | M2 आश्चर्याने=amazement+INSTRUMENTAL | V2 आ_वासतो=gasp .
      clauses: 2=main
    story.5:
      say: T दोन=two तासांनंतर=hour+later | E नीनाला=nina+DATIVE | M काहीही_करून=desperately | P घरी=home+to | V जायचं=go+want असतं=AUXILIARY , | L2 तर=whereas | S2 लिओ=leo | O2 निघायला=leave | V2 नकार=refuse देतो=refuse+PART .
      clauses: 2=main
  questions:
    - वर जाताना लिओ काय करतो? | दुर्बीण वाहून नेतो. | गाणं गातो. | फोटो काढतो.
    - शेवटी घरी कोणाला जायचं असतं? | नीनाला. | लिओला. | दोघांनाही.
