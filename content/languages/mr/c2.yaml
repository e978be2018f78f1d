understatement:
  title: सौम्योक्ती
  patterns:
    double-negative:
      name: उलट गोष्ट नाकारून होकार देणे
      shape:
        - S C नाही असं नाही
        - S अशक्य नाही
      notes: double-negative negation-last
      forms:
        - शक्य → अशक्य नाही
        - आहे → नाही असं नाही
    dry-irony:
      name: उपरोधाने बोलणे
      shape:
        - S म्हणजे काही C नव्हे
        - S बाकी काहीही असेल , पण C नाही
      notes: understatement-with(काही) negative-verb(नव्हे)
      forms: नाही → काही … नव्हे
  sentences:
    double-negative.1:
      say: T वर्षाच्या=year+of या=this काळात=times-period+in>time | S किमतींमध्ये=price+PLURAL+in चढउतार=fluctuate होणं=fluctuate+PART+VERBAL_NOUN | C असामान्य=unusual@double-negative | V नाही=be+not .
      also:
        - S T C V
        - किमतींमध्ये वर्षाच्या या काळात चढउतार होणं असामान्य नाही.
      not: नाही > नये / नका / न @negation-with(नाही)
    double-negative.2:
      say: P2 तुमच्या=your:तुमचा प्रस्तावात=proposal+in | S2 तथ्य=merit | V2 नाही=be+not>without | L2 असं=QUOTATIVE | V नाही=be+not@double-negative , | L3 पण=but | E3 [ त्याला=it+DATIVE ] | S3 अधिक=more:अधिक वास्तववादी=realistic अंदाजपत्रक=budget | V3 हवं=need .
      clauses: 2=S 3=main
      not: असं > जसं / कसं / असा @fixed-expression(नाही_असं_नाही)
    double-negative.3:
      say: S दोन्ही=both>two कुटुंबांमध्ये=family+PLURAL+between समेट=reconciliation | T आताही=now+even | C अशक्य=impossible@double-negative | V नाही=be+not .
      also:
        - T S C V
        - दोन्ही कुटुंबांमध्ये आताही समेट अशक्य नाही.
    double-negative.4:
      say: E2 [ मला=i+DATIVE ] | M2 विद्यार्थिदशेतल्या=student:विद्यार्थिदशा+in दिवसांची=day+PLURAL+of>year | S2 हुरहुर=nostalgia | V2 वाटत=feel | X2 नाही=not | L2 असं=QUOTATIVE>that-clause | S मी=i | V म्हणू=say | Vb शकत=can | X नाही=not@double-negative .
      clauses: 2=O
      also:
        - M2 (E2 S2) V2 X2 L2 S V Vb X
        - S L2 V Vb X , (E2 M2) S2 V2 X2
    double-negative.5:
      say: E2 आम्हाला=we+DATIVE | M2 अशा=such खडतर=arduous प्रवासातल्या=journey+in धोक्यांची=risk+PLURAL+of | S2 कल्पना=idea>unaware | V2 नाही=be+not | L2 असं=QUOTATIVE | V नाही=be+not@double-negative .
      clauses: 2=S
      also: M2 (E2 S2) V2 L2 V
      not: असं नाही > असं नको / जसं नाही / असं नये @fixed-expression(नाही_असं_नाही)
    dry-irony.1:
      say: S एका=one आठवड्यात=week+in तीन=three छत्र्या=umbrella+PLURAL हरवणं=lose+VERBAL_NOUN | Sb [ हा=this ] | X [ काही=hardly-ironic@understatement-with(काही) ] | C बिनचूक=infallible स्मरणशक्तीचा=memory+of पुरावा=proof | V नव्हे=be+not .
      also: तीन छत्र्या एका आठवड्यात हरवणं हा काही बिनचूक स्मरणशक्तीचा पुरावा नव्हे.
      not: नव्हे > नये / नका / न @negative-verb(नव्हे)
    dry-irony.2:
      say: S विमानतळ=airport आणि=and महामार्गाच्या=highway+of मधलं=between आमचं=our हॉटेल=hotel | C बाकी=other:बाकी काहीही=anything>anything-but@understatement-with(बाकी_काहीही) | V असेल=be+PRESUMPTIVE , | L2 पण=but | C2 निवांत=tranquil | V2 नव्हतं=be+not+PAST .
      clauses: 2=main
      also: आमचं विमानतळ आणि महामार्गाच्या मधलं हॉटेल बाकी काहीही असेल, पण निवांत नव्हतं.
      not: काहीही > कोणीही / कुठेही / कधीही @understatement-with(बाकी_काहीही)
    dry-irony.3:
      say: M तुझा=your संदेश=message पाहता=judging-by , | S थोडक्यात_सांगणं=brevity | Sb [ हे=this ] | X [ काही=hardly-ironic>exactly@understatement-with(काही) ] | C तुझं=your सर्वात=most मोठं=great-degree बलस्थान=strong-point | V नव्हे=be+not .
    dry-irony.4:
      say: S दोन=two गाजरं=carrot+PLURAL आणि=and [ एक=one ] थंड=cold बटाटा=potato | Xb [ म्हणजे=mean:म्हणजे ] | X [ काही=hardly-ironic@understatement-with(काही) ] | C शाही=opulent जेवण=meal>dinner | V नव्हे=be+not .
      also: एक थंड बटाटा आणि दोन गाजरं म्हणजे काही शाही जेवण नव्हे.
      not: नव्हे > नये / नकोस / न @negative-verb(नव्हे)
    dry-irony.5:
      say: S तांत्रिक=technical परिभाषेने=jargon+INSTRUMENTAL भरलेलं=full तिचं=her स्पष्टीकरण=explanation | C बाकी=other:बाकी काहीही=anything>anything-but@understatement-with(बाकी_काहीही) | V असेल=be+PRESUMPTIVE , | L2 पण=but | R2 नवशिक्यासाठी=beginner+for | C2 उपयुक्त=helpful | V2 नव्हतं=be+not+PAST .
      clauses: 2=main
      also:
        - S R2 C V , L2 C2 V2
        - तिचं तांत्रिक परिभाषेने भरलेलं स्पष्टीकरण बाकी काहीही असेल, पण नवशिक्यासाठी उपयुक्त नव्हतं.
    story.1:
      say: T कित्येक=several:कित्येक तासांच्या=hour+PLURAL+of कष्टाच्या=painstaking कामानंतर=work-noun+after | S उमरने=omar+ERGATIVE | R साराला=sara+to | O वाढदिवसाचा=birthday+of काळाकुट्ट=black+completely केक=cake | V वाढला=serve+PAST .
    story.2:
      say: S ही=this>it | X काही=hardly-ironic | C उत्कृष्ट_कलाकृती=masterpiece | V नव्हे=be+not , | L2 पण=but | S2 मधला_भाग=middle | C2 अगदीच=entirely:अगदीच बेचव=flavor+without | V2 नाही=be+not .
      clauses: 2=main
    story.3:
      say: S चिडलेल्या=indignant उमरने=omar+ERGATIVE | O एक=one तुकडा=piece>slice कापण्याचा=cut+of | V प्रयत्न=try केला=try+PART+PAST | L2 आणि=and | S2 सुरीच=knife+EMPHASIS | V2 तुटली=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T मग=then | S टॉम=tom | M एक=INDEFINITE निर्दोष=impeccable केक=cake घेऊन=take>with | V आला=come+PAST>arrive , | O2@relative-word-first जो=RELATIVE | S2 साराने=sara+ERGATIVE | T2 आठवडाभर=week आधीच=beforehand+EMPHASIS | V2 मागवला=order होता=AUXILIARY+PAST_PERFECT .
      clauses: 2=in-M
    story.5:
      say: T दहा=ten वर्षांच्या=year+PLURAL+of संसारानंतर=marriage+after , | Xb@aside-after-phrase माझ्या=my राजा=dear:राजा , | S ही=this आपत्ती=calamity | C अगदीच=wholly:अगदीच अनपेक्षित=unexpected | V नव्हती=be+not+PAST .
  questions:
    - उमरने तुकडा कापण्याचा प्रयत्न केला तेव्हा काय झालं? | सुरी तुटली. | ताटली पडली. | त्याच्या बोटाला लागलं.
    - टॉमने केक का आणला? | साराने तो मागवला होता. | उमरने मदत मागितली होती. | तो रेस्टॉरंटमध्ये उरला होता.

speeches:
  title: भाषणे
  patterns:
    rhetorical-question:
      name: उत्तराची गरज नसलेला प्रश्न
      shape:
        - कोण V नाही ?
        - …+चा काय उपयोग ?
        - S कसा V ?
      notes: rhetorical-question question-word-before-verb
    balanced-opposites:
      name: दोन विरुद्ध गोष्टींचा समतोल
      shape:
        - S … V , तर S … V
        - M नव्हे , तर M V
      notes: parallel-halves whereas-with(तर) fixed-pair(नव्हे,तर)
  sentences:
    rhetorical-question.1:
      say: O कठीण=difficult काम=task पुढे=postpone ढकलण्याच्या=postpone+PART+of मोहाला=temptation+to | S@focus-before-verb आपल्यापैकी=we:आपण+among कोण=who@rhetorical-question [ कधी=ever>never ] | V बळी=succumb पडलं=succumb+PART+PAST | X नाही=not ?
      also:
        - S O V X
        - आपल्यापैकी कोण कठीण काम पुढे ढकलण्याच्या मोहाला कधी बळी पडलं नाही?
      not: कोण > कोणाला / कोणाचा / कोणाशी @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: O2 वारशाने=inherit मिळालेलं=inherit+PART सगळं=everything | S2 आपण=we:आपण | V2 उधळलं=squander+PAST , | L तर=then:तर>if | S भावी_पिढ्या=posterity | M आपल्याबद्दल=we:आपण+about | O काय=what@rhetorical-question | V विचार_करतील=think:विचार_करणे+FUTURE ?
      also:
        - (O2 S2) V2 , L (S M) O V
        - (S M) O V , (O2 S2) V2 L
    rhetorical-question.3:
      say: S2 काम=work-noun पूर्ण=finish:पूर्ण_करणे करण्याची=finish:पूर्ण_करणे+PART+of चिकाटी=tenacity | V2 नसेल=be+not>without , | L तर=then:तर | S मोठ्या=great-degree प्रतिभेचा=talent+of | C काय=what@rhetorical-question उपयोग=use-benefit ?
      also:
        - S2 V2 , L C S
        - S C , S2 V2 L
        - काम पूर्ण करण्याची चिकाटी नसेल, तर मोठ्या प्रतिभेचा उपयोग काय?
      not: काय > कोण / जो / का @fixed-expression(काय_उपयोग)
    rhetorical-question.4:
      say: O2 अशी=such निष्ठुर=callous वागणूक=behavior | V2 खपवून=condone घेऊनही=condone+PART+CONVERB+even | S मी=i | O स्वतःला=self+OBJECT | C डॉक्टर=doctor | M कशी=how@rhetorical-question | V म्हणवू=call-name:म्हणवणे | Vb [ शकेन=can+FUTURE ] ?
      also:
        - (O2-V2 S) O (C M) V Vb
        - O2 V2 (S M O-C) V Vb
    rhetorical-question.5:
      say: S2 स्वच्छ=clean पाणी=water [ ही=this ] | M2 इतर=other:इतर वस्तूंसारखीच=object+like-similar | C2 फक्त=only [ एक=INDEFINITE ] विक्रीची_वस्तू=commodity | V2 आहे=be | L2 असं=QUOTATIVE>that-clause | E तुम्हाला=you-plural+DATIVE | Xb खरंच=really@rhetorical-question | V वाटतं=think>believe | X [ का=QUESTION ] ?
      clauses: 2=S
      also:
        - (S2 M2) C2 V2 L2 (E Xb) V X
        - (E Xb L2) V X , S2 M2 C2 V2
        - E (Xb S2-M2-C2-V2-L2) V X
      not: तुम्हाला > तुम्ही / तुमचा / तुमच्याने @experiencer-case(DATIVE)
    balanced-opposites.1:
      say: S विश्वास=trust-noun | T अनेक=many:अनेक वर्षांत=year+PLURAL+in | V निर्माण_होतो=build:निर्माण_होणे , | L2 पण=but | T2 [ काही=a-few ] सेकंदांत=second-time+PLURAL+in@parallel-halves | V2 गमावला=lose:गमावणे जातो=PASSIVE .
      clauses: 2=main
      also:
        - S V T , L2 V2 T2
        - T S V , L2 T2 V2
    balanced-opposites.2:
      say: S प्रसिद्धी=fame | C गोंगाटाची=loud:गोंगाटाचा आणि=and क्षणभंगुर=ephemeral | V असते=be+HABITUAL , | L2 तर=whereas@parallel-halves | S2 खरी=genuine मैत्री=friendship | C2 शांत=quiet आणि=and चिरस्थायी=lasting | V2 [ असते=be+HABITUAL ] .
      clauses: 2=main
      also:
        - S2 C2 V , L2 S C V2
        - प्रसिद्धी क्षणभंगुर आणि गोंगाटाची असते, तर खरी मैत्री चिरस्थायी आणि शांत असते.
        - प्रसिद्धी क्षणभंगुर आणि गोंगाटाची असते, तर खरी मैत्री शांत आणि चिरस्थायी असते.
        - S C , L2 S2 C2 V2 ~V
        - प्रसिद्धी गोंगाटाची आणि क्षणभंगुर असते, तर खरी मैत्री चिरस्थायी आणि शांत असते.
      not: तर > जर / ऐवजी / पेक्षा @whereas-with(तर)
    balanced-opposites.3:
      say: S आपण=we:आपण | M भूतकाळाचा=past-noun+of शोक=lament करायला=lament+PART नव्हे=not:नव्हे@fixed-pair(नव्हे,तर) , | Mb [ तर=but-rather ] भविष्याची=future+of तयारी=prepare:तयारी_करणे करायला=prepare:तयारी_करणे+PART | V आलो=come आहोत=AUXILIARY .
      also:
        - M , Mb S V
        - आपण भविष्याची तयारी करायला आलो आहोत, भूतकाळाचा शोक करायला नव्हे.
      not: नव्हे > नये / नका / न @fixed-pair(नव्हे,तर)
    balanced-opposites.4:
      say: P एकांतात=solitude+in | S मी=i | O स्वतःला=self+OBJECT समजून=understand घ्यायला=understand+PART | V शिकलो=learn+PAST | L2 आणि=and | P2 सहवासात=companionship+in@parallel-halves | O2@repeat-left-out इतरांना=other:इतर+OBJECT .
      clauses: 2=main
      also:
        - S P O V L2 P2 O2
        - मी एकांतात स्वतःला आणि सहवासात इतरांना समजून घ्यायला शिकलो.
        - एकांतात मी स्वतःला आणि सहवासात इतरांना समजून घ्यायला शिकलो.
      not: इतरांना > इतर / इतरांनी / इतरांचा @parallel-halves
    balanced-opposites.5:
      say: M प्रत्येक=every:प्रत्येक नव्या=new मित्राबरोबर=friend+with | S आपलं=our:आपला दुःख=sorrow | V घटतं=diminish | L2 आणि=and | S2 [ आपला=our:आपला ] आनंद=joy | V2 दुणावतो=multiply@parallel-halves .
      clauses: 2=main
      also:
        - M S2 V2 L2 S V
        - S M V L2 S2 V2
    story.1:
      say: O मोडकळीस_आलेला=derelict जुना=old पूल=bridge पाडण्याचा=demolish+of | S नगरपालिकेचा=town:नगरपालिका+of बेत=plan-verb | V होता=be+PAST , | L2 म्हणून=so | S2 सिल्वा_काका=mr-silva | M2 बोलायला=speak | V2 उभे=stand-up राहिले=stand-up+PART+PAST .
      clauses: 2=main
    story.2:
      say: S तुमच्यापैकी=you-plural+among कोण=who>which | T लहानपणी=child:लहानपण+in | P त्या=that पुलावरून=bridge+from | O मासे_पकडायला=fish-verb | V शिकलं=learn+PAST | X नाही=not ?
    story.3:
      say: T आपल्या=our:आपला तरुणपणी=youth+in | S त्याने=it+ERGATIVE | O आपल्याला=we:आपण+DATIVE | V आधार=support दिला=support+PART+PAST , | T2 आता=now त्याच्या=its म्हातारपणी=old-age+in | S2 आपण=we:आपण | O2 त्याला=it+DATIVE | V2 आधार=support दिला=support+PART | V2b पाहिजे=must:पाहिजे .
      clauses: 2=main
    story.4:
      say: T टाळ्यांच्या=applause+of कडकडाटानंतर=resounding:कडकडाट+after | S कोणीतरी=someone | V विचारलं=ask+PAST | L2 की=that-clause | M2 दुरुस्तीची=repair-noun+of योजना=plan आखायला=plan-verb:आखणे | S2 किती_वेळ=how-long | V2 लागेल=take-time+FUTURE .
      clauses: 2=O
    story.5:
      say: S सिल्वा_काकांनी=mr-silva+ERGATIVE | T2 वीस=twenty वर्षांपूर्वीच=year+ago>year+earlier | V2 पूर्ण=finish:पूर्ण_करणे केलेले=finish:पूर्ण_करणे+PART+ATTRIBUTIVE | O काटेकोर=meticulous आराखडे=technical-drawing+PLURAL | P बॅगेतून=bag+from | V बाहेर=take-out काढले=take-out+PART+PAST>take .
      clauses: 2=in-O
  questions:
    - सिल्वा काकांनी श्रोत्यांना कशाची आठवण करून दिली? | मासे पकडायला शिकल्याची. | शाळेत चालत जाण्याची. | मोठ्या पुराची.
    - त्यांच्या बॅगेत काय होतं? | दुरुस्तीचे आराखडे. | बायकोचे फोटो. | पुलाचा एक दगड.

contracts:
  title: करार
  patterns:
    rights-and-duties:
      name: हक्क आणि कर्तव्ये सांगणे
      shape:
        - E+ला V+ण्याचा हक्क आहे
        - O V+णे बंधनकारक आहे
      notes: formal-right-with(हक्क) formal-duty-with(बंधनकारक) literary-form(करणे)
      forms:
        - वापरणे → वापरण्याचा हक्क
        - करणं → करणे
        - नियमांचं → नियमांचे
    remote-condition:
      name: क्वचित घडणाऱ्या प्रसंगासाठी तरतूद
      shape:
        - S O V+ल्यास S V+ईल
        - यदाकदाचित S V+ल्यास S V+ईल
      notes: remote-condition-with(यदाकदाचित) literary-form(केल्यास)
      forms:
        - केलं तर → केल्यास
        - केलं नाही तर → न केल्यास
  sentences:
    rights-and-duties.1:
      say: E भाडेकरूला=tenant+DATIVE | S बाग=garden वापरण्याचा=use+of हक्क=right-entitlement>entitled@formal-right-with(हक्क) | V आहे=be | L2 आणि=and | S2 तिची=it+of देखभाल=maintain करणे=maintain+PART+VERBAL_NOUN | E2 [ त्याच्यावर=he+on ] | C2 बंधनकारक=obliged@formal-duty-with(बंधनकारक) | V2 आहे=be .
      clauses: 2=main
      also:
        - (E S) V L2 (S2 E2) C2 V2
        - बाग वापरण्याचा भाडेकरूला हक्क आहे आणि तिची देखभाल करणे त्याच्यावर बंधनकारक आहे.
      not: वापरण्याचा > वापरण्याची @word-agrees-with(वापरण्याचा,हक्क) / वापरतो / वापरून @form-of-word(वापरणे,वापरण्याचा)
    rights-and-duties.2:
      say: S2 सर्व=all कर्मचाऱ्यांनी=employee+PLURAL+ERGATIVE | O2 प्रयोगशाळेच्या=laboratory+of कठोर=stringent सुरक्षा=safety नियमांचे=rule+PLURAL+of | V2 पालन=adhere करणे=adhere+PART+VERBAL_NOUN | C आवश्यक=necessary>require@formal-duty-with(आवश्यक) | V आहे=be .
      clauses: 2=S
      also: O2 S2 V2 C V
      not: करणे > करतात / करून / करत @form-needed(VERBAL_NOUN)
    rights-and-duties.3:
      say: P करारात=contract+in | V नमूद=stipulate [ केले=stipulate+PART ] आहे=AUXILIARY | L2 की=that-clause | S2 आम्ही=we | O2 प्रत्येक=every:प्रत्येक बिल=invoice | T2 तीस=thirty दिवसांच्या=day+PLURAL+of आत=within | V2 भरले=pay@literary-form(भरले) | V2b पाहिजे=must:पाहिजे .
      clauses: 2=O
      also: P V L2 (S2 O2 T2) V2 V2b
    rights-and-duties.4:
      say: M एकमेव=sole लाभार्थी=beneficiary म्हणून=as:म्हणून | E तुम्हाला=you:तुम्ही+DATIVE | S वारसा=inheritance:वारसा स्वीकारण्याचा=accept+of किंवा=or नाकारण्याचा=reject+of>refuse हक्क=right-entitlement@formal-right-with(हक्क) | V आहे=be>have .
      also:
        - (M E S) V
        - एकमेव लाभार्थी म्हणून तुम्हाला वारसा नाकारण्याचा किंवा स्वीकारण्याचा हक्क आहे.
        - एकमेव लाभार्थी म्हणून वारसा स्वीकारण्याचा किंवा नाकारण्याचा तुम्हाला हक्क आहे.
      not: तुम्हाला > तुम्ही / तुमच्या / तुमच्याशी @experiencer-case(DATIVE)
    rights-and-duties.5:
      say: E प्रत्येक=every:प्रत्येक सहभागीला=participant+DATIVE | S निनावीपणाचा=anonymity+of हक्क=right-entitlement@formal-right-with(हक्क) | V आहे=be>have | L2 आणि=and | S2 त्याचे=it+of संरक्षण=protect करणे=protect+PART+VERBAL_NOUN [ हे=this ] | C2 संशोधकांचे=researcher+PLURAL+of कर्तव्य=duty@formal-duty-with(कर्तव्य) | V2 आहे=be .
      clauses: 2=main
      also: S E V L2 S2 C2 V2
    remote-condition.1:
      say: S2 कोणत्याही=any पक्षाने=party-contract+ERGATIVE | O2 करारातील=contractual जबाबदाऱ्या=obligation+PLURAL | V2 पूर्ण=fulfill न=not:न>fail-to केल्यास=fulfill+PART+if+CONVERB@remote-condition-with(केल्यास) | S करार=agreement | T तत्काळ=immediately:तत्काळ | V संपुष्टात_येईल=end-verb:संपुष्टात_येणे+FUTURE .
      also: (S2 O2) V2 (S T) V
      not: न केल्यास > नको केल्यास @negation-with(न) / न करतोस / न केलेस @remote-condition-with(केल्यास)
    remote-condition.2:
      say: S2 [ तुम्ही=you:तुम्ही ] | O2 कर्ज=loan | T2 वेळेवर=on-time | V2 न=not:न>fail-to फेडल्यास=repay+if+CONVERB@remote-condition-with(फेडल्यास) | S अतिरिक्त=additional व्याज=interest-money | V चढेल=accrue+FUTURE .
      also: (S2 O2 T2) V2 S V
      not: फेडल्यास > फेडणे / फेडतो / फेडण्यास @remote-condition-with(फेडल्यास)
    remote-condition.3:
      say: X2 यदाकदाचित=unlikely:यदाकदाचित@remote-condition-with(यदाकदाचित) | S2 वाद=dispute | V2 उद्भवल्यास=arise+if+CONVERB>case | S [ एक=INDEFINITE ] स्वतंत्र=independent तज्ज्ञ=expert | V मध्यस्थी=mediate करेल=mediate+PART+FUTURE .
      also: S2 X2 V2 S V
    remote-condition.4:
      say: M2 चित्राच्या=painting+of अस्सलपणाबद्दल=authenticity+about | S2 [ कोणतीही=any ] शंका=doubt-noun | V2 उद्भवल्यास=arise+if+CONVERB@remote-condition-with(उद्भवल्यास) | S आम्ही=we | O संपूर्ण=whole किंमत=price | V परत=refund-verb करू=refund-verb+PART+FUTURE .
      also: (M2 S2) V2 (S O) V
    remote-condition.5:
      say: S2 खरेदीदारांनी=buyer+PLURAL+ERGATIVE | P2 व्यवहारातून=sale:व्यवहार+from | V2 माघार=withdraw घेतल्यास=withdraw+PART+if+CONVERB@remote-condition-with(घेतल्यास) | S [ त्यांची=their ] अनामत_रक्कम=deposit | M कायमची=irrevocably | V जप्त=forfeit होईल=forfeit+PART+FUTURE .
      also: (S2 P2) V2 (S M) V
      not: घेतल्यास > घेण्यास / घेणे / घेतील @remote-condition-with(घेतल्यास)
    story.1:
      say: O2 आपली=own>his मांजर=cat | P2 मियाकडे=mia+at | V2 ठेवण्याआधी=leave-behind+before+CONVERB | S सिल्वा_काकांनी=mr-silva+ERGATIVE | R तिच्याकडे=she+to | O एक=INDEFINITE तपशीलवार=detailed करार=contract | V सोपवला=hand-verb+PAST .
    story.2:
      say: P सोफ्यावर=sofa+on | S मांजरीचा=cat+of हक्क=right-entitlement>entitled | V आहे=be | L2 आणि=and | S2 पाच=five वाजता=oclock+at नाश्ता=breakfast वाढणे=serve+VERBAL_NOUN | E2 तुमच्यावर=you:तुम्ही+on | C2 बंधनकारक=obliged | V2 आहे=be .
      clauses: 2=main
    story.3:
      say: S2 तुम्ही=you:तुम्ही | V2 न=not:न>fail-to उठल्यास=wake-up+if+CONVERB | S मांजर=cat | M विनाविलंब=without:विना+delay:विलंब | O आपली=own>its नाराजी=grievance | V व्यक्त=express करेल=express+PART+FUTURE .
    story.4:
      say: S मियाने=mia+ERGATIVE | O सगळं=everything | M इमानेइतबारे=diligently | V पाळलं=obey+PAST | L2 आणि=and | T2 आठवडाभर=week+throughout | E2 तिला=she+DATIVE | T2b एकदाही=once+even>never | S2 उशीर=delay>late | V2 झाला=become+PAST>be | X2 नाही=not .
      clauses: 2=main
    story.5:
      say: S2 सिल्वा_काका=mr-silva | V2 परत=return आल्यावर=return+PART+when-link+CONVERB | S तिच्या=her थक्क=astonished झालेल्या=become ग्राहकांनी=client+PLURAL+ERGATIVE | R त्यांना=he+HONORIFIC+to | O करार=contract वाढवण्याची=prolong+of | V विनवणी=beg केली=beg+PART+PAST .
  questions:
    - करारानुसार मियाला काय करायचं होतं? | पाच वाजता नाश्ता वाढायचा होता. | बागेला पाणी घालायचं होतं. | रोज संध्याकाळी फोन करायचा होता.
    - करार चालू राहावा असं ग्राहकांना का वाटत होतं? | मिया अखेर वक्तशीर झाली होती. | मियाने दर कमी केले होते. | त्यांना मांजरीशी खेळायला आवडायचं.

research:
  title: संशोधन
  patterns:
    to-what-extent:
      name: एखादी गोष्ट कितपत खरी ते सांगणे
      shape:
        - S कितपत V , हे … V
        - ज्या प्रमाणात … , त्याच प्रमाणात …
      notes: extent-with(कितपत) extent-with(प्रमाणात)
      forms: किती → कितपत
    denying-an-inference:
      name: घाईचा निष्कर्ष नाकारणे
      shape:
        - S V म्हणजे S V असं नाही
        - M+वरून S V हे सिद्ध होत नाही
      notes: deny-inference-with(असं_नाही) negation-last
      forms: याचा अर्थ … असा नाही
  sentences:
    to-what-extent.1:
      say: S2 झोपेचा=sleep-noun+of अभाव=lack-noun | O2 बौद्धिक=cognitive क्षमतेवर=ability+on | M2 कितपत=how-much:कितपत>extent@extent-with(कितपत) | V2 परिणाम=affect करतो=affect+PART , | O हे=this | S हा=this अभ्यास=study-noun | V तपासतो=examine .
      clauses: 2=in-O
      also:
        - (S2 O2) M2 V2 , O S V
        - S (S2 O2) M2 V2 , O V
        - S O V , S2 O2 M2 V2
        - S V , S2 O2 M2 V2 ~O
      not: कितपत > कितवा / जितका / कोण @extent-with(कितपत)
    to-what-extent.2:
      say: S2 आवाज=noise | P2 देवमाशांमधल्या=whale+PLURAL+between संवादात=communication:संवाद+in | M2 कितपत=how-much:कितपत>extent@extent-with(कितपत) | V2 अडथळा=hinder आणतो=hinder+PART , | S [ हे=this ] | E आम्हाला=we+DATIVE | T अजून=yet | V माहीत=know | X नाही=not .
      clauses: 2=in-S
      also:
        - (S2 P2) M2 V2 , S (E T) V X
        - (E T) S V X , S2 P2 M2 V2
        - E (S2 P2) M2 V2 , S T V X
        - (E T) (S2 P2) M2 V2 , S V X
        - E S T V X , (S2 P2) M2 V2
    to-what-extent.3:
      say: S2 गृहीतक=hypothesis | M2 ज्या=RELATIVE प्रमाणात=extent+in@extent-with(प्रमाणात) | V2 पडताळता=test-verb | V2b येतं=can:येणे , | M त्याच=that+EMPHASIS>only प्रमाणात=extent+in | S [ ते=it ] | C उपयोगी=useful | V असतं=be+HABITUAL .
      clauses: 2=in-M
      also: (S2 M2) V2 V2b , (M S) C V
      not: ज्या > कोणत्या / किती @relative-correlative(ज्या,त्याच) / जो @form-needed(OBLIQUE)
    to-what-extent.4:
      say: S2 माझेच=my+EMPHASIS>own पूर्वग्रह=preconception | O2 निकाल=result | M2 कितपत=how-much:कितपत>degree@extent-with(कितपत) | V2 दूषित=skew करू=skew+PART | V2b शकतात=can , | O हे=this | S मी=i | V कमी=underestimate लेखलं=underestimate+PART [ होतं=AUXILIARY+PAST_PERFECT ] .
      clauses: 2=in-O
      also: S2 (O2 M2) V2 V2b , (O S) V
    to-what-extent.5:
      say: S तुमच्या=your:तुमचा अंदाजांची=forecast:अंदाज+PLURAL+of अचूकता=accuracy | O स्थानिक=local हवामानविषयक=meteorological डेटावर=data+on | M कितपत=how-much:कितपत>extent@extent-with(कितपत) | V अवलंबून=depend असते=depend+PART ?
      also: (S O M) V
      not: कितपत > कितवी / जितकी / कोण @extent-with(कितपत)
    denying-an-inference.1:
      say: P2 दोन=two गोष्टींमध्ये=thing+PLURAL+between | S2 सहसंबंध=correlation | V2 आहे=exist | L2 म्हणजे=mean:म्हणजे | M3 एकीमुळे=one+because-of>one+cause | S3 दुसरी=other | V3 घडते=happen>cause | L3 असं=QUOTATIVE@deny-inference-with(असं_नाही) | V नाही=be+not .
      clauses: 3=S
      also: P2 S2 V2 L2 S3 M3 V3 L3 V
      not: असं नाही > जसं नाही / असं नको / असं नये @deny-inference-with(असं_नाही)
    denying-an-inference.2:
      say: S2 [ एखादे=INDEFINITE ] नामवंत=eminent प्राध्यापक=professor | O2 [ एखाद्या=INDEFINITE ] सिद्धांताला=theory+to | V2 पाठिंबा_देतात=support:पाठिंबा_देणे | L2 म्हणून=so>because | S3 तो=it | C3 बरोबर=correct | V3 असतोच=be+EMPHASIS | L3 असं=QUOTATIVE@deny-inference-with(असं_नाही) | V नाही=be+not .
      clauses: 3=S
      also: O2 S2 V2 L2 S3 C3 V3 L3 V
      not: म्हणून > मुळे / साठी / नाहीतर @reason-with(म्हणून)
    denying-an-inference.3:
      say: S बदल=change-noun | C जवळजवळ=almost न_जाणवणारा=imperceptible | V आहे=be , | L2 पण=but | S2 याचा=this+of अर्थ=meaning>follow-logically@deny-inference-with(याचा_अर्थ) | S3 आपण=we:आपण | O3 त्याकडे=it+toward | V3 दुर्लक्ष=ignore करावं=ignore+PART+SUBJUNCTIVE | L3 असा=QUOTATIVE | V2 नाही=be+not .
      clauses: 2=main 3=C2
      also:
        - S C V , L2 S2 O3 S3 V3 L3 V2
        - S C V , L2 (S3 O3) V3 L3 S2 V2
        - S C V , L2 S2 L3 V2 , (S3 O3) V3
    denying-an-inference.4:
      say: S2 या=this+PLURAL पुरावस्तू=artifact | P2 इथे=here | V2 सापडल्या=find+PAST , | M यावरून=this+from | S3 त्या=they | P3 इथेच=here+EMPHASIS | V3 बनवल्या=make [ गेल्या=PASSIVE ] | S हे=this | V सिद्ध=prove:सिद्ध_होणे@deny-inference-with(सिद्ध_होत_नाही) होत=prove:सिद्ध_होणे+PART | X नाही=not .
      clauses: 2=in-M 3=in-S
      also: (S2 P2) V2 , (M S3-P3-V3-S) V X
    denying-an-inference.5:
      say: M इतक्या=so-degree>such तुटपुंज्या=meager पुराव्यावरून=evidence+from | S2 हा=this खाद्यपूरक_घटक=food-additive | C2 निरुपद्रवी=harmless | V2 आहे=be | L2 असा=QUOTATIVE@word-agrees-with(असा,निष्कर्ष) | V निष्कर्ष=conclude काढता=conclude+PART | Vb येत=can:येणे | X नाही=not .
      clauses: 2=O
      also:
        - M L2 V Vb X , S2 C2 V2
        - हा खाद्यपूरक घटक निरुपद्रवी आहे असा निष्कर्ष इतक्या तुटपुंज्या पुराव्यावरून काढता येत नाही.
      not: असा > अशी / अशा / असे @word-agrees-with(असा,निष्कर्ष)
    story.1:
      say: S2 रंग=color | O2 मधमाश्यांच्या=bee+PLURAL+of वागणुकीवर=behavior+on | M2 कितपत=how-much:कितपत>extent | V2 प्रभाव=influence-verb टाकतो=influence-verb+PART , | O हे=this | S नीना=nina | V मोजत=measure होती=AUXILIARY+PAST .
      clauses: 2=in-O
    story.2:
      say: S तिचे=her निकाल=result | C निःसंदिग्ध=unequivocal | V वाटत=seem होते=AUXILIARY+PAST , | L2 कारण=because | S2 जवळजवळ=almost प्रत्येक=every:प्रत्येक मधमाशी=bee | P2 साराच्या=sara+of कुंपणाजवळच्या=fence+near निळ्या=blue फुलांकडे=flower+PLURAL+toward | V2 उडत=fly जायची=go+PAST+HABITUAL .
    story.3:
      say: S2 त्या=they | P2 तिथे=there | V2 जमतात=gather , | M यावरून=this+from>fact | E3 त्यांना=they+DATIVE | S3 निळा=blue रंग=color | V3 जास्त=more आवडतो=like>prefer | S हे=this | V सिद्ध=prove:सिद्ध_होणे होत=prove:सिद्ध_होणे+PART | X नाही=not .
      clauses: 2=in-M 3=in-S
    story.4:
      say: X असं=QUOTATIVE | V दिसून_आलं=turn-out:दिसून_येणे+PAST | L2 की=that-clause | S2 साराची=sara+of लहान=small मुलगी=daughter | M2 चोरून=surreptitiously | R2 मधमाश्यांना=bee+PLURAL+to | O2 साखरेचं=sugar+of पाणी=water | V2 देत=give>serve होती=AUXILIARY+PAST .
      clauses: 2=S
    story.5:
      say: S नीनाने=nina+ERGATIVE | O आपली=own>her कार्यपद्धती=methodology | V सुधारली=revise+PAST | L2 आणि=and | P2 प्रकाशित=publish लेखात=article+in | O2 आपल्या=own>her सर्वात=most लहान=small>young सहकाऱ्याचे=colleague+of | V2 आभार=thank मानले=thank+PART+PAST .
      clauses: 2=main
  questions:
    - मधमाश्या कुंपणाजवळ का जमत होत्या? | एक मुलगी त्यांना साखरेचं पाणी देत होती. | त्यांना निळी फुलं जास्त आवडत होती. | तिथे वारा नव्हता.
    - नीनाने लेखात कोणाचे आभार मानले? | साराच्या मुलीचे. | आपल्या प्राध्यापकांचे. | सिल्वा काकांचे.

diplomacy:
  title: मुत्सद्देगिरी
  patterns:
    softened-disagreement:
      name: सौम्यपणे असहमती दाखवणे
      shape:
        - कदाचित … , पण S V असं वाटत नाही
        - S V नाही का ?
      notes: soften-with(कदाचित) soften-with(काहीसा)
      forms: आहे → असेलही
    tactful-refusal:
      name: चातुर्याने नकार देणे
      shape:
        - S V+ला तरी , दुर्दैवाने S V नाही
        - S V नाही , याचा खेद आहे
      notes: tactful-refusal-with(दुर्दैवाने) tactful-refusal-with(नाइलाजाने) tactful-refusal-with(खेद)
  sentences:
    softened-disagreement.1:
      say: X पूर्ण_आदर_राखून=with-all-due-respect [ सांगते=tell ] , | S2 हा=this डावपेच=tactic | C2 काहीसा=somewhat@soften-with(काहीसा) मारक=counterproductive | V2 ठरेल=turn-out+FUTURE>be | L2 की_काय=whether:की_काय , | S अशी=such शंका=doubt-noun>wonder | E [ मला=i+DATIVE ] | V येते=come>wonder .
      clauses: 2=in-S
      also:
        - X , (E S) V , S2 C2 V2 L2
        - पूर्ण आदर राखून सांगते, हा डावपेच काहीसा मारक ठरेल की काय, अशी मला शंका येते.
      not: काहीसा > काहीशी / काहीसे / काहीशा @adjective-agrees
    softened-disagreement.2:
      say: S तुझा=your वैताग=frustration | E मला=i+DATIVE | V समजतो=understand , | L2 पण=but | S3 तो=he | M3 आकसाने=malice+INSTRUMENTAL | V3 वागला=act+PAST | O2 याची=this+of | E2 [ मला=i+DATIVE ] | S2 खात्री=certain:खात्री@soften-with(खात्री_नाही) | V2 नाही=be+not .
      clauses: 2=main 3=in-O2
      also:
        - (S E) V , L2 (S3 M3) V3 O2 (E2 S2) V2
        - (S E) V , L2 E2 S3 M3 V3 O2 S2 V2
    softened-disagreement.3:
      say: S तुझं=your>you [ म्हणणं=say+VERBAL_NOUN ] | C बरोबर=right-person | V असेलही=be+PRESUMPTIVE+also>may@soften-with(असेलही) , | L2 पण=but | S2 [ जरा=a-little:जरा ] सामोपचाराचा=conciliatory सूर=tone | E2 आपल्याला=we:आपण+DATIVE | C2 जास्त=more उपयोगी=useful>help | V2 ठरणार=turn-out+FUTURE | X2 नाही=not | X2b का=QUESTION ?
      clauses: 2=main
      also: S C V , L2 (S2 E2) C2 (V2 X2-X2b)
      not: ठरणार > ठरणे / ठरू / ठरून @form-of-word(ठरणे,ठरणार)
    softened-disagreement.4:
      say: S आम्ही=we | O या=this बाबीकडे=matter+at | M किंचित=slightly@soften-with(किंचित) वेगळ्या_प्रकारे=differently | V पाहतो=see , | L2 कारण=because | S2 नफाक्षमता=profitability [ हा=this ] | C2 आमचा=our एकमेव=sole विचार=concern | V2 नाही=be+not .
      also: O S M V , L2 S2 C2 V2
    softened-disagreement.5:
      say: Xb कदाचित=perhaps@soften-with(कदाचित) | S मी=i | V चुकत=mistaken:चुकणे असेन=be+PRESUMPTIVE , | L2 पण=but | S3 हे=this+PLURAL आकडे=figure-number+PLURAL | O3 तुमच्या=your:तुमचा दाव्याला=claim-noun+to | V3 पुष्टी=substantiate देतात=substantiate+PART | L3 असं=QUOTATIVE | V2 दिसत=seem:दिसणे | X2 नाही=not .
      clauses: 2=main 3=S2
      also: (Xb S) V , L2 (S3 O3) V3 L3 V2 X2
      not: असेन > असशील / असतील / असाल @verb-agrees
    tactful-refusal.1:
      say: E2 मला=i+DATIVE | O2 तुमच्या=your:तुमचा उदार=generous प्रस्तावाची=proposition+of | V2 कदर=appreciate असली=appreciate+PART , | L तरी=nevertheless:तरी>although | M नाइलाजाने=reluctantly:नाइलाजाने>regret@tactful-refusal-with(नाइलाजाने) | V नकार=decline द्यावा=decline+PART | Vb लागत=must आहे=AUXILIARY .
      also:
        - O2 E2 V2 , L M V Vb
        - O2 V2 , L (E2 M) V Vb
      not: तरी > तर / जर / कारण @although-with(तरी)
    tactful-refusal.2:
      say: S2 [ आम्ही=we ] | T2 या=this वर्षी=year+in | O2 तुमच्या=your:तुमचा महोत्सवाला=festival+to | V2 अनुदान=subsidize देऊ=subsidize+PART | V2b शकत=can>able | X2 नाही=not , | M याचा=this+of | E [ आम्हाला=we+DATIVE ] | V खेद=regret@tactful-refusal-with(खेद) वाटतो=regret+PART .
      clauses: 2=in-M
      also:
        - (S2 T2 O2) V2 V2b X2 , M E V
        - E M V , (S2 T2) O2 V2 V2b X2
        - E V , (S2 T2) O2 V2 V2b X2 ~M
      not: याचा > याची / याचं / याचे @word-agrees-with(याचा,खेद)
    tactful-refusal.3:
      say: M तुमच्या=your:तुमचा विश्वासाने=trust-noun+by | S मी=i | V भारावले=touched:भारावणे [ आहे=be ] , | L2 पण=but | S2 [ मी=i ] मध्यस्थ=intermediary न=not:न होणंच=become+VERBAL_NOUN+EMPHASIS>act | C2 बरं=good:बरा>prefer@soften-with(बरं) .
      clauses: 2=main
      also: S M V , L2 S2 C2
      not: न > नको / नये / नका @negation-with(न)
    tactful-refusal.4:
      say: S मी=i | O संकलनाचं=anthology+of | M आनंदाने=gladly | V संपादन=edit केलं=edit+PART असतं=AUXILIARY+CONDITIONAL , | L2 पण=but | X2 दुर्दैवाने=unfortunately@tactful-refusal-with(दुर्दैवाने) | S2 माझं=my वेळापत्रक=schedule | C2 भरलेलं=full | V2 आहे=be .
      clauses: 2=main
      also:
        - (S O M) V , L2 (X2 S2) C2 V2
        - मी संकलनाचं संपादन आनंदाने केलं असतं, पण दुर्दैवाने माझं वेळापत्रक भरलेलं आहे.
    tactful-refusal.5:
      say: O2 भावी=future-adj सहकार्याला=collaboration+to | S2 आमचा=our>we विरोध=averse:विरोध | V2 नसला=be+not , | L तरी=nevertheless:तरी>although | Xb दुर्दैवाने=unfortunately@tactful-refusal-with(दुर्दैवाने) | S [ आम्ही=we ] | O या=this+PLURAL अटी=terms | V स्वीकारू=accept | Vb शकत=can | X नाही=not .
      also:
        - (O2 S2) V2 , L (Xb S O) V Vb X
        - आमचा भावी सहकार्याला विरोध नसला, तरी दुर्दैवाने आम्ही या अटी स्वीकारू शकत नाही.
    story.1:
      say: O2 स्वतःला=self+OBJECT | C2 गिटारचा=guitar+of उस्ताद=virtuoso | V2 मानणाऱ्या=consider-regard+ATTRIBUTIVE | S उमरने=omar+ERGATIVE | T3 रोज=every:रोज संध्याकाळी=evening+in | P3 टॉमच्या=tom+of रेस्टॉरंटमध्ये=restaurant+in | V3 वाजवण्याची=play-music+of | V तयारी_दाखवली=offer:तयारी_दाखवणे+PAST .
      clauses: 2=in-S 3=O
    story.2:
      say: O2 तुझ्या=your प्रस्तावाचं=proposal+of>offer-noun | E2 मला=i+DATIVE | V2 मोल=value-verb वाटत=value-verb+PART असलं=AUXILIARY , | L तरी=nevertheless:तरी>although | S मी=i | O तुझ्या=your कुटुंबाला=family+OBJECT | M तुझ्या=your सहवासापासून=companionship+from | V वंचित=deprive ठेवू=deprive+PART | Vb शकत=can | X नाही=not .
    story.3:
      say: S हा=this>that | C तुझा=your>you समंजसपणा=thoughtful:समंजसपणा | V आहे=be , | L2 पण=but | X2 कदाचित=perhaps | S2 तू=you | O2 आमच्या=our त्यागाला=sacrifice+to | M2 किंचित=slightly | V2 जास्तच_महत्त्व=overestimate देत=overestimate+PART आहेस=AUXILIARY .
      clauses: 2=main
    story.4:
      say: T अखेर=finally | S टॉमने=tom+ERGATIVE | V कबूल=confess केलं=confess+PART+PAST | L2 की=that-clause | S2 उमरच्या=omar+of करुण=melancholy गाण्यांनी=song+PLURAL+ERGATIVE | T2 एकदा=once | O2 दोन=two ग्राहकांना=customer+PLURAL+OBJECT | V2 रडवलं=cry+CAUSATIVE होतं=AUXILIARY+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: T आता=now | S उमर=omar | Tb फक्त=only बंद_होण्याच्या_वेळी=closing-time+at | V वाजवतो=play-music | L2 आणि=and | S2 पाहुणे=guest+PLURAL | T2 काही=a-few मिनिटांतच=minute+within | V2 पांगतात=disperse .
      clauses: 2=main
  questions:
    - टॉमने सुरुवातीला नकार का दिला? | उमरच्या गाण्यांनी ग्राहकांना रडवलं होतं. | उमरला फारच जास्त पैसे हवे होते. | रेस्टॉरंट फारच लहान होतं.
    - आता उमर कधी वाजवतो? | रेस्टॉरंट बंद होण्याच्या वेळी. | दुपारच्या जेवणाच्या वेळी. | फक्त वाढदिवसांना.

literature:
  title: साहित्य
  patterns:
    setting-a-scene:
      name: दृश्य उभे करणे
      shape:
        - P S V+त होता
        - P S उभा होता
      notes: place-first auxiliary-forms-tense(होता,IMPERFECT)
      forms:
        - चमचमणे → चमचमत होता
        - ओसरणे → ओसरत होती
    foreshadowing:
      name: पुढे काय घडणार याची चाहूल
      shape:
        - S V+णार होता
        - S V+ईल , याची कल्पना नव्हती
      notes: foreshadow-with(होता) foreshadow-with(कल्पनाही_नव्हती)
      forms:
        - आठवणे → आठवणार होतं
        - ठरणे → ठरणार होता
  sentences:
    setting-a-scene.1:
      say: P चांदण्यात=moonlight+in | S तलाव=lake | V चमचमत=shimmer होता=AUXILIARY+IMPERFECT@auxiliary-forms-tense(होता,IMPERFECT) | L2 आणि=and | P2 दरीत=valley+in | S2 दूरच्या=distant घंटेचा=bell+of आवाज=noise | V2 घुमत=echo-verb होता=AUXILIARY+IMPERFECT .
      clauses: 2=main
      also: (P S) V L2 (P2 S2) V2
      not: चमचमत > चमचमणे / चमचमतो / चमचमेल @auxiliary-forms-tense(होता,IMPERFECT)
    setting-a-scene.2:
      say: P फळबागेच्या=orchard+of टोकाला=end+at | S डुगडुगत्या=rickety लाकडी=wooden जिन्याचं=staircase+of [ एक=INDEFINITE ] साधंसुधं=austere घर=house | V उभं=stand होतं=AUXILIARY+PAST .
      also:
        - S P V
        - फळबागेच्या टोकाला एक डुगडुगत्या लाकडी जिन्याचं साधंसुधं घर उभं होतं.
        - फळबागेच्या टोकाला एक साधंसुधं, डुगडुगत्या लाकडी जिन्याचं घर उभं होतं.
      not: उभं होतं > उभा होता / उभी होती / उभ्या होत्या @verb-agrees-gender
    setting-a-scene.3:
      say: P बाहेर=outside-adv | S सोसाट्याचा_वारा=gale | V वाहत=blow होता=AUXILIARY+IMPERFECT@auxiliary-forms-tense(होता,IMPERFECT) , | L2 तर=whereas>while | P2 आत=inside-adv | S2 प्रवासी=traveler | P2b लुकलुकत्या=flicker मेणबत्तीभोवती=candle+around | V2 दाटीवाटीने=huddle बसले=huddle+PART होते=AUXILIARY+PAST .
      clauses: 2=main
      also: P S V , L2 (P2 S2 P2b) V2
    setting-a-scene.4:
      say: P निद्रिस्त=sleep:निद्रिस्त शहराच्या=town+of वर=over उंचावर=high+on | Pb [ एका=INDEFINITE ] नक्षीदार=ornate लोखंडी=iron:लोखंडी बाल्कनीवर=balcony+on | S [ एक=INDEFINITE ] एकाकी=solitary घुबड=owl | V बसलं=perch होतं=AUXILIARY+PAST .
      also: (P Pb S) V
    setting-a-scene.5:
      say: S भरती=tide | V ओसरत=ebb होती=AUXILIARY+IMPERFECT@auxiliary-forms-tense(होती,IMPERFECT) | L2 आणि=and | P2 रिकाम्या=empty बंदरात=harbor+in | S2 मिठाचा=salt+of वास=smell-noun>smell | V2 येत=come>smell होता=AUXILIARY+IMPERFECT .
      clauses: 2=main
      also: S V L2 S2 P2 V2
      not: ओसरत > ओसरणे / ओसरते / ओसरेल @auxiliary-forms-tense(होती,IMPERFECT)
    foreshadowing.1:
      say: S2 ही=this क्षुल्लक_गोष्ट=trifle | O2 तिच्या=her आयुष्याची=life+of दिशा=course-direction | V2 बदलेल=change+FUTURE , | M याची=this+of | E तिला=she+DATIVE | S कल्पनाही=idea+even>know@foreshadow-with(कल्पनाही_नव्हती) | V नव्हती=be+not+PAST .
      clauses: 2=in-M
      also:
        - S2 O2 V2 , M S E V
        - E M S V , S2 O2 V2
        - E S V , S2 O2 V2 ~M
      not: बदलेल > बदलणे / बदलून / बदलत @form-needed(FUTURE)
    foreshadowing.2:
      say: T [ अनेक=many:अनेक ] वर्षांनंतर=year+later | E त्याला=he+DATIVE | S तिचं=her गूढ=inscrutable स्मित=smile-noun | V आठवणार=remember+FUTURE@foreshadow-with(आठवणार_होतं) होतं=AUXILIARY+PAST | L2 आणि=and | T2 अखेर=finally | S2 त्याचा=its अर्थ=meaning | V2 समजणार=understand+FUTURE होता=AUXILIARY+PAST .
      clauses: 2=main
      also: (T E S) V L2 (T2 S2) V2
      not: आठवणार > आठवेल / आठवणे / आठवू @foreshadow-with(आठवणार_होतं)
    foreshadowing.3:
      say: S2 तो=that हलका=gentle पाऊस=rain | C2 शतकातल्या=century+in सर्वात=most मोठ्या=big पुराची=flood+of नांदी=herald | V2 आहे=be , | M याची=this+of | T तेव्हा=at-that-time | E आमच्यापैकी=we+among कोणालाच=nobody+DATIVE | S शंका=doubt-noun>suspect | V नव्हती=be+not+PAST@foreshadow-with(शंका_नव्हती) .
      clauses: 2=in-M
      also:
        - S2 C2 V2 , M (T E S) V
        - (T E) M S V , S2 C2 V2
    foreshadowing.4:
      say: P2 त्यांच्या=their कुटुंबांत=family+PLURAL+in | S2 दुरावा=rift | V2 येण्याआधीचा=come+before+ATTRIBUTIVE | S तो=it | C त्यांचा=their शेवटचा=last एकत्र=together उन्हाळा=summer | V ठरणार=turn-out+FUTURE>be@foreshadow-with(ठरणार_होता) होता=AUXILIARY+PAST .
      clauses: 2=in-C
      also:
        - S P2 S2 V2 C V
        - त्यांच्या कुटुंबांत दुरावा येण्याआधीचा तो त्यांचा एकत्र शेवटचा उन्हाळा ठरणार होता.
      not: ठरणार > ठरेल / ठरणे / ठरू @foreshadow-with(ठरणार_होता)
    foreshadowing.5:
      say: S काळ=time:काळ | T शेवटी=eventually | O मला=i+OBJECT | V योग्य=vindicate ठरवणार=vindicate+PART+FUTURE@foreshadow-with(ठरवणार_होता) होता=AUXILIARY+PAST , | L2 पण=but | T2 त्या=that संध्याकाळी=evening+in | S2 माझ्या=my इशाऱ्याची=warning+of टिंगल=derision | V2 झाली=happen:होणे+PAST>receive .
      clauses: 2=main
      also: (S T O) V , L2 (T2 S2) V2
    story.1:
      say: P नदीवर=river+over | S धुकं=fog | V पसरलं=lie:पसरणे होतं=AUXILIARY+PAST | L2 आणि=and | S2 एक=INDEFINITE केविलवाणी=forlorn आकृती=figure-person | O3 शेवटच्या=last बसची=bus+of | V3 वाट=wait पाहत=wait+PART+CONVERB | V2 बसली=sit होती=AUXILIARY+PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: S2 नऊ=nine प्रकाशकांनी=publisher+PLURAL+ERGATIVE | T2 आधीच=already | V2 नाकारलेल्या=reject+ATTRIBUTIVE | M3 कादंबरीबद्दल=novel+about | V3 कुढणारा=brood+ATTRIBUTIVE | S तो=he>it | C लिओ=leo | V होता=be+PAST .
      clauses: 2=in-M3 3=in-S
    story.3:
      say: S त्याने=he+ERGATIVE | O हस्तलिखित=manuscript | P बाकावरच=bench+on+EMPHASIS | V ठेवलं=leave-behind+PAST ; | S3 ते=it | T3 आठवड्याच्या=week+of आत=within | V3 परत=return येईल=return+PART+FUTURE , | M2 याची=this+of | E2 त्याला=he+DATIVE | S2 कल्पनाही=idea+even>know | V2 नव्हती=be+not+PAST .
      clauses: 2=main 3=in-M2
    story.4:
      say: E बसच्या=bus+of चालकाला=driver+DATIVE | S ते=it | V सापडलं=find+PAST , | S2 त्याने=he+ERGATIVE | O2 ते=it | T2 एका_रात्रीत=overnight | V2 वाचलं=read+PAST | L3 आणि=and | R3 आपल्या=own>his संपादक=editor मुलीकडे=daughter+to | V3 सोपवलं=hand-verb+PAST .
      clauses: 2=main 3=main
    story.5:
      say: S ते=it | M एक=INDEFINITE करार=contract आणि=and पुढच्या_भागाची=sequel+of मागणी=demand करणारी=demand+PART चालकाची=driver+of चिठ्ठी=note घेऊन=take>with | V परत=return आलं=return+PART+PAST .
  questions:
    - लिओने हस्तलिखित कुठे ठेवलं? | बाकावर. | बसमध्ये. | ग्रंथालयात.
    - संपादक कोण होती? | चालकाची मुलगी. | चालकाची बायको. | मियाची एक मैत्रीण.

layers:
  title: पदर
  patterns:
    nested-clauses:
      name: एका विचाराच्या आत दुसरा
      shape: S V की S+ने V+लेला S … V
      notes: nested-clauses relative-before-noun that-clause-with(की)
      forms:
        - विकणे → विकणारा
        - घेणे → घेतलेला
    the-aside:
      name: मध्येच टिप्पणी जोडणे
      shape: S , … , … V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: E मला=i+DATIVE | V संशय=suspect आहे=suspect+PART | L2 [ की=that-clause ] | R3 आपल्याला=we:आपण+DATIVE | O3 हे=this पुरातन=antique घड्याळ=clock | V3 विकणाऱ्या=sell+ATTRIBUTIVE@nested-clauses | S2 माणसाने=man+ERGATIVE | O2 त्याच्या=its उगमाची=origin+of संपूर्ण=whole गोष्ट=story | V2 रचली=fabricate+PAST .
      clauses: 2=O 3=in-S2
      also: E V L2 O3 R3 V3 S2 O2 V2
      not: विकणाऱ्या > विकणारा @form-needed(OBLIQUE) / विकतो / विकणे @relative-by-verb-form(विकणाऱ्या)
    nested-clauses.2:
      say: S अभिरक्षिकेने=curator+FEMININE+ERGATIVE | V कबूल=admit केलं=admit+PART+PAST | L2 [ की=that-clause ] | S3 संग्रहालयाने=museum+ERGATIVE | V3 [ विकत=buy ] घेतलेली=buy+PART+ATTRIBUTIVE@nested-clauses | S2 फुलदाणी=vase | C2 नक्कल=copy-imitation | V2 होती=be+PAST .
      clauses: 2=O 3=in-S2
      not: घेतलेली > घेतलेला @adjective-agrees / घेणारी / घेते @relative-by-verb-form(घेतलेली)
    nested-clauses.3:
      say: S3 ज्यांचे=whose-link@nested-clauses ट्रक=truck | T3 काल=yesterday | V3 धडकले=collide+PAST , | S2 ते=that+PLURAL चालक=driver | T2 अजूनही=still | P2 हॉस्पिटलमध्ये=hospital+in | V2 आहेत=be | X2 का=QUESTION>whether , | S [ हे=this ] | E तुला=you+DATIVE | V माहीत=know आहे=know+PART | X [ का=QUESTION ] ?
      clauses: 2=in-S 3=in-S2
      also:
        - (S3 T3) V3 , S2 T2 P2 V2 X2 , S E V X
        - E S V X , (S3 T3) V3 , S2 T2 P2 V2 X2
        - E (S3 T3) V3 , S2 T2 P2 V2 X2 , S V X
    nested-clauses.4:
      say: E मला=i+DATIVE | V आनंद=joy>glad आहे=be | L2 की=that-clause | S3 [ माझ्या=my ] संपादिकेने=editor+FEMININE+ERGATIVE | C3 अनावश्यक=superfluous | V3 मानलेलं=consider-regard+ATTRIBUTIVE@nested-clauses | S2 प्रकरण=chapter | C2 वाचकांचं=reader+PLURAL+of आवडतं=favorite | V2 ठरलं=turn-out+PAST>become .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S डॉक्टर=doctor | V इशारा_देतात=warn:इशारा_देणे | L2 [ की=that-clause ] | M3 फारच=too कमी=little-amount | V3 झोपणाऱ्या=sleep+ATTRIBUTIVE@nested-clauses | E2 लोकांना=people+DATIVE | S2 संसर्गाचा=infection+of धोका=risk>prone | C2 जास्त=more | V2 असतो=be+HABITUAL .
      clauses: 2=O 3=in-E2
      also: डॉक्टर इशारा देतात की फारच कमी झोपणाऱ्या लोकांना संसर्गाचा जास्त धोका असतो.
      not: झोपणाऱ्या > झोपणारे @form-needed(OBLIQUE) / झोपतात / झोपणे @relative-by-verb-form(झोपणाऱ्या)
    the-aside.1:
      say: S [ हा=this ] निर्णय=decision , | X@aside-after-phrase हे=this सांगायलाच=tell+EMPHASIS>say हवं=should>must , | M फारच=too घाईने=quickly:घाईने | Mb आणि=and कोणत्याही=any सल्लामसलतीशिवाय=consultation+without | V घेतला=take>make | Vb गेला=PASSIVE+PAST .
      also:
        - X , S M Mb V Vb
        - S M Mb V Vb , X
      not: सांगायलाच > सांगतोच / सांगतच / सांगूच @fixed-expression(हे_सांगायलाच_हवं)
    the-aside.2:
      say: S माझा=my मोठा_भाऊ=older-brother , | E2@relative-word-first ज्याला=RELATIVE+DATIVE@extra-information | X2 खरं_तर=incidentally:खरं_तर | S2 लांब=long भाषणांचा=speech+PLURAL+of तिटकारा=abhor | V2 आहे=abhor+PART , | T जवळजवळ=almost दोन=two तास=hour | V बोलला=speak+PAST .
      clauses: 2=in-S
      also: माझा मोठा भाऊ, ज्याला लांब भाषणांचा खरं तर तिटकारा आहे, जवळजवळ दोन तास बोलला.
      not: ज्याला > जो / ज्याने @experiencer-case(DATIVE) / कोणाला @word-for-this-sense(ज्याला,कोणाला)
    the-aside.3:
      say: S डोंगरातला=mountain+in रस्ता=road , | X@aside-after-phrase तुम्हाला=you:तुम्ही+DATIVE आठवत=remember असेलच=AUXILIARY+PRESUMPTIVE>probably , | T हिवाळ्यात=winter+in | C फसवा=treacherous म्हणून=as:म्हणून कुप्रसिद्ध=notoriously:कुप्रसिद्ध | V आहे=be .
      also:
        - X , (S T) C V
        - (S T) C V , X
      not: तुम्हाला > तुम्ही / तुमचा / तुमच्याशी @experiencer-case(DATIVE)
    the-aside.4:
      say: S तिचं=her [ तिच्या=her ] आईशी=mother+with [ असलेलं=be ] साम्य=resemblance , | X@aside-after-phrase [ आणि=and ] मी=i अतिशयोक्ती=exaggerate करत=exaggerate+PART नाही=not , | C खरंच=really अद्भुत=uncanny | V आहे=be .
      also: S C V , X
    the-aside.5:
      say: S आमची=our पद्धत=method , | X@aside-after-phrase तिला=it+OBJECT पद्धत=method म्हणता=call-name येत=can:येणे असेल=AUXILIARY तर=then:तर>if , | T सुरुवातीला=at-first | C बरीचशी=rather विस्कळीत=haphazard | V होती=be+PAST .
      also:
        - T S , X , C V
        - (S T) C V , X
    story.1:
      say: E लिओला=leo+DATIVE | V भीती=fear>fear-verb होती=be+PAST | L2 की=that-clause | O3 त्याच्या=his पात्रांना=character-story+PLURAL+to | V3 प्रेरणा=inspire देणारे=inspire+PART+ATTRIBUTIVE | S2 मित्र=friend | O2 आपल्या=own>their व्यक्तिचित्रांचा=portrait+PLURAL+of | V2 राग=resent धरतील=resent+PART+FUTURE .
      clauses: 2=O 3=in-S2
    story.2:
      say: P कादंबरीत=novel+in , | X@aside-after-phrase हे=this कबूल=admit करायलाच=admit+PART हवं=should>must , | O त्यांच्या=their सर्व=all लकबींचं=idiosyncrasy+PLURAL+of | M सविस्तर=in-detail | V वर्णन=describe केलं=describe+PART होतं=AUXILIARY+PAST .
    story.3:
      say: S3 त्याची=his गर्विष्ठ=haughty राणी=queen | M3 ज्यांच्यावर=RELATIVE+on | V3 बेतली=design-verb:बेतणे>model-original होती=AUXILIARY+PAST , | S2 त्या=that नोवाक_मॅडमनी=ms-novak+ERGATIVE | M2 भेटायला=meet>see | V2 बोलावल्यावर=invite+CONVERB>ask-request | S त्याची=his घाबरगुंडी=consternation | V उडाली=fly+PAST>consternation .
      clauses: 3=in-S2
    story.4:
      say: E मला=i+DATIVE | V वाटतं=think | L2 की=that-clause | O3 जिला=RELATIVE+OBJECT | S3 सगळे=everyone:सगळे | C3 खाष्ट=difficult:खाष्ट | V3 म्हणतात=call-name , | S2 ती=that राणीच=queen+EMPHASIS | C2 तुमचं=your:तुमचा एकमेव=sole शहाणं=sensible पात्र=character-story | V2 आहे=be .
      clauses: 2=S 3=in-S2
    story.5:
      say: T मग=then , | M एका=one शब्दानेही=word+even ठपका=reproach न=not:न>without ठेवता=put , | S त्यांनी=she+HONORIFIC+ERGATIVE | R त्याच्याकडे=he+to | O शुद्धलेखनाच्या=spelling+of चाळीस=forty चुकांची=mistake+PLURAL+of यादी=list | V सोपवली=hand-verb+PAST .
  questions:
    - राणीबद्दल नोवाक मॅडमचं काय मत होतं? | ती शहाणी होती. | ती क्रूर होती. | ती कंटाळवाणी होती.
    - त्यांनी लिओला काय दिलं? | चुकांची यादी. | वकिलाचं पत्र. | सही करण्यासाठी पुस्तक.

near-misses:
  title: थोडक्यात निभावले
  patterns:
    deciding-factor:
      name: कशामुळे सगळा फरक पडला ते सांगणे
      shape: S नसता , तर S V+ला असता
      notes: were-it-not-with(नसता) unreal-result-with(असता)
      forms: नाही → नसता, नसती, नसतं
    on-the-verge:
      name: घडण्याच्या अगदी बेतात असणे
      shape:
        - S V+ण्याच्या बेतात आहे
        - S V+ण्याच्या उंबरठ्यावर आहे
      notes: on-the-verge-with(बेतात) on-the-verge-with(उंबरठ्यावर)
      forms:
        - रडणे → रडण्याच्या बेतात
        - होणे → होण्याच्या मार्गावर
  sentences:
    deciding-factor.1:
      say: S2 वार्षिक=annual अनुदान=subsidy | V2 नसतं=be+not+CONDITIONAL@were-it-not-with(नसतं) , | L तर=then:तर | S नाट्यगृह=theater | T केव्हाच=long-ago | V बंद=close:बंद_होणे झालं=close:बंद_होणे+PART असतं=AUXILIARY+CONDITIONAL .
      also: S2 V2 , L T S V
      not: नसतं > नाही / नसेल / नव्हे @were-it-not-with(नसतं)
    deciding-factor.2:
      say: S2 तुमचा=your:तुमचा सुज्ञ=wise सल्ला=counsel | V2 नसता=be+not+CONDITIONAL@were-it-not-with(नसता) , | L तर=then:तर | S [ मी=i ] | O त्या=that करारावर=contract+on | V सही=sign केली=sign+PART असती=AUXILIARY+CONDITIONAL .
      also: S2 V2 , L O S V
      not: नसता > नाही / नसेल @were-it-not-with(नसता) / नसती @verb-agrees-gender
    deciding-factor.3:
      say: S2 भांडी=dishes धुण्याचा=wash+of रोजचा=daily रगाडा=drudgery | V2 नसता=be+not+CONDITIONAL@were-it-not-with(नसता) , | L तर=then:तर | S माझी=my नोकरी=job | C उत्तम=perfect | V असती=be+CONDITIONAL .
      also: रोजचा भांडी धुण्याचा रगाडा नसता, तर माझी नोकरी उत्तम असती.
    deciding-factor.4:
      say: S2 आमच्या=our गोलरक्षकाची=goalkeeper+of उल्लेखनीय=remarkable चपळाई=agility | V2 नसती=be+not+CONDITIONAL>without@were-it-not-with(नसती) , | L तर=then:तर | S [ आम्ही=we ] | O अंतिम_सामना=final-match | V हरलो=lose-game असतो=AUXILIARY+CONDITIONAL .
      also: S2 V2 , L O S V
      not: असतो > आहोत / होतो / असू @unreal-result-with(असतो)
    deciding-factor.5:
      say: S2 त्याचा=his लाजाळूपणा=timidity | V2 [ आड_आला=hinder:आड_येणे ] नसता=be+not+CONDITIONAL@were-it-not-with(नसता) , | L तर=then:तर | S त्याची=his संगीतातली=music+in गती=aptitude | E सगळ्यांना=everyone:सगळे+DATIVE | V माहीत=know असती=know+PART+CONDITIONAL .
      also:
        - S2 V2 , L E S V
        - त्याचा लाजाळूपणा आड आला नसता, तर संगीतातली त्याची गती सगळ्यांना माहीत असती.
    on-the-verge.1:
      say: S2 कंपनी=company | C2 दिवाळखोरीच्या=collapse-noun+of उंबरठ्यावर=verge+on@on-the-verge-with(उंबरठ्यावर) | V2 असताना=be+while+CONVERB | S [ एका=INDEFINITE ] दानशूर_व्यक्तीने=philanthropist+ERGATIVE | O तिचं=its कर्ज=debt | V फेडलं=repay+PAST>pay .
      also:
        - (S2-C2-V2 S) O V
        - S2 C2 V2 O S V
      not: उंबरठ्यावर > उंबरठा / उंबरठ्याने / उंबरठ्याचा @on-the-verge-with(उंबरठ्यावर)
    on-the-verge.2:
      say: T2 आता=now | C2 नामशेष_होण्याच्या=extinction+of मार्गावर=route+on>verge@on-the-verge-with(मार्गावर) | V2 असलेल्या=be+ATTRIBUTIVE | M माशांनी=fish+PLURAL+INSTRUMENTAL | S या=this+PLURAL नद्या=river+PLURAL | T पूर्वी=formerly | V गजबजलेल्या=teem होत्या=AUXILIARY+PAST .
      clauses: 2=in-M
      also: (T2-C2-V2-M S T) V
    on-the-verge.3:
      say: S2 मी=i | O2 [ माझ्या=my ] सहायकाला=assistant+OBJECT | C2 खडसावण्याच्या=rebuke+of बेतात=about-to>verge@on-the-verge-with(बेतात) | V2 होते=be+PAST , | L तेवढ्यात=then:तेवढ्यात>when-link | S माझीच=my+EMPHASIS>own चूक=mistake | E [ माझ्या=my>i ] | V लक्षात=notice आली=notice+PART+PAST .
      also:
        - (S2 O2-C2) V2 , L S E V
        - मी माझ्या सहायकाला खडसावण्याच्या बेतात होते, तेवढ्यात माझ्या लक्षात माझीच चूक आली.
      not: खडसावण्याच्या > खडसावणे / खडसावते / खडसावण्याचा @form-of-word(खडसावणे,खडसावण्याच्या)
    on-the-verge.4:
      say: T [ अनेक=many:अनेक ] वर्षांच्या=year+PLURAL+of तर्कवितर्कांनंतर=conjecture+after | S शास्त्रज्ञ=scientist | C [ हे=this ] रहस्य=mystery उलगडण्याच्या=unravel+of उंबरठ्यावर=verge+on@on-the-verge-with(उंबरठ्यावर) | V आहेत=be .
      also:
        - S T C V
        - T C S V
    on-the-verge.5:
      say: M [ त्या=that ] बातमीने=news+by | S ती=she | Mb इतकी=so-degree | V हरखून_गेली=elated:हरखून_जाणे+PAST | L2 की=that-clause | C2 [ अगदी=exactly ] रडण्याच्या=cry+of>tear बेतात=about-to>verge@on-the-verge-with(बेतात) | V2 होती=be+PAST .
      also: S M Mb V L2 C2 V2
      not: बेतात > बेत / बेताने / बेताचा @on-the-verge-with(बेतात)
    story.1:
      say: S2 टॉम=tom | C2 झोपण्याच्या=sleep+of>fall-asleep बेतात=about-to>verge | V2 होता=be+PAST , | L तेवढ्यात=then:तेवढ्यात>when-link | S त्याचा=his कुत्रा=dog | M पिसाटल्यासारखा=hysterically | V भुंकू=bark | Vb लागला=begin:लागणे+PAST .
    story.2:
      say: O2 त्या=that प्राण्याला=animal+OBJECT | V2 शांत=calm-verb करता=calm-verb+PART | V2b न=not:न>unable आल्याने=can:येणे+because-of>unable | S तो=he | M नाखुशीने=reluctantly | P त्याच्या=its मागोमाग=behind:मागोमाग>follow | Pb रेस्टॉरंटकडे=restaurant+toward | V गेला=go+PAST>follow .
    story.3:
      say: P स्वयंपाकघरात=kitchen+in | S गरम=hot शेगडीवरचा=stove+on एक=INDEFINITE होरपळलेला=singe टॉवेल=towel | C पेट=catch-fire घेण्याच्या=catch-fire+PART+of बेतात=about-to | V होता=be+PAST .
    story.4:
      say: S2 त्याचा=his पराक्रमी=heroic कुत्रा=dog | V2 नसता=be+not+CONDITIONAL , | L तर=then:तर | S टॉमने=tom+ERGATIVE | O सगळंच=everything+EMPHASIS | V गमावलं=lose:गमावणे असतं=AUXILIARY+CONDITIONAL .
    story.5:
      say: S तो=that वीर=hero-brave | L मात्र=however | O2 शेगडीकडे=stove+toward | V2 दुर्लक्ष=ignore करून=ignore+PART+CONVERB | M आशाळभूतपणे=wistfully | O फ्रिज=refrigerator | V न्याहाळत=gaze होता=AUXILIARY+PAST .
  questions:
    - काय पेट घेण्याच्या बेतात होतं? | टॉवेल. | पडदा. | मेन्यू.
    - कुत्र्याला खरा रस कशात होता? | फ्रिजमध्ये. | धुरात. | बाहेरच्या मांजरीत.

economy:
  title: मोजके शब्द
  patterns:
    leaving-out-repeats:
      name: पुनरुक्ती गाळणे
      shape: S O V , तर S O
      notes: repeat-left-out whereas-with(तर) stand-in-word(तसं)
    former-and-latter:
      name: क्रमाने मागचा संदर्भ देणे
      shape:
        - पहिला … , दुसरा …
        - S आणि S अनुक्रमे O आणि O V
      notes: former-latter-with(पहिला,दुसरा) respectively-with(अनुक्रमे)
      forms:
        - पहिला → पहिली, पहिलं
        - दुसरा → दुसरी, दुसरं
  sentences:
    leaving-out-repeats.1:
      say: E काही=some लोकांना=people+DATIVE | P उत्स्फूर्ततेत=spontaneity+in | S सुख=happiness | V सापडतं=find , | L2 तर=whereas>and | E2 इतरांना=other:इतर+DATIVE | P2@repeat-left-out काळजीपूर्वक=carefully आखलेल्या=plan-verb:आखणे दिनक्रमात=routine+in .
      clauses: 2=main
      also:
        - E S P V , L2 E2 P2
        - E P , L2 E2 P2 S V
      not: इतरांना > इतर / इतरांनी / इतरांचा @parallel-halves
    leaving-out-repeats.2:
      say: E माझ्या=my धाकट्या_बहिणीला=younger-sister+DATIVE | P विज्ञानात=science+in | S गती=knack:गती | V आहे=be>have , | L2 तर=whereas>and | E2 मला=i+DATIVE | P2@repeat-left-out स्वयंपाकात=cooking+in .
      clauses: 2=main
      also:
        - E P , L2 E2 P2 S V
        - E2 P2 S V , L2 E P
      not: मला > मी / माझा / माझ्याने @parallel-halves
    leaving-out-repeats.3:
      say: S पहिल्या=first समीक्षकाने=critic+ERGATIVE | O कादंबरीला=novel+OBJECT | C काव्यमय=lyrical | V म्हटलं=call-name+PAST , | S2 दुसऱ्याने=second+ERGATIVE | C2@repeat-left-out भावुक=sentimental:भावुक | L3 आणि=and | S3 तिसऱ्याने=third+ERGATIVE | C3@repeat-left-out कंटाळवाणी=tedious .
      clauses: 2=main 3=main
      also:
        - O S C V , S2 C2 L3 S3 C3
        - (S O) C , S2 C2 L3 S3 C3 V
      not: दुसऱ्याने > दुसरा / दुसऱ्याचा / दुसऱ्याशी @ergative-doer
    leaving-out-repeats.4:
      say: S आम्ही=we | R सादरीकरणासाठी=presentation+for | O दोन=two तास=hour | V राखले=allot+PAST | L2 आणि=and | R2 प्रश्नांसाठी=question+PLURAL+for | O2@repeat-left-out फक्त=only दहा=ten मिनिटं=minute+PLURAL .
      clauses: 2=main
      also: (S R O) V L2 (R2 O2)
    leaving-out-repeats.5:
      say: O2 बैठक=meeting | V2 टाळण्यासाठी=avoid+for | S ती=she | O आजाराचं=illness+of | V सोंग=feign घेऊ=feign+PART | Vb शकली=can असती=AUXILIARY+CONDITIONAL , | L3 पण=but | S3 [ तिने=she+ERGATIVE ] | O3 तसं=thus:तसा@stand-in-word(तसं) | V3 केलं=do+PAST>choose | X3 नाही=not .
      clauses: 3=main
      also: (O2-V2 S) O V Vb , L3 (S3 O3) (V3 X3)
    former-and-latter.1:
      say: E माझ्याकडे=i+at | S [ एक=INDEFINITE ] मांजर=cat आणि=and [ एक=INDEFINITE ] कुत्रा=dog | V आहे=be>have ; | S2 पहिली=former-first@former-latter-with(पहिली,दुसरा) | C2 आळशी=lazy , | L3 [ तर=whereas>and ] | S3 दुसरा=latter | C3 उत्साही=energetic .
      clauses: 2=main 3=main
      not: पहिली > पहिला / पहिल्या @word-agrees-with(पहिली,मांजर) / पहिलीने @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P मुख्य=main इमारतीत=building+in आणि=and जोडइमारतीत=annex+in | M अनुक्रमे=respectively@respectively-with(अनुक्रमे) | S वीस=twenty आणि=and बारा=twelve खोल्या=room+PLURAL | V आहेत=be>have .
      also: जोडइमारतीत आणि मुख्य इमारतीत अनुक्रमे बारा आणि वीस खोल्या आहेत.
      not: अनुक्रमे > अनुक्रम / अनुक्रमाचा / अनुक्रमाला @respectively-with(अनुक्रमे)
    former-and-latter.3:
      say: M2 खुशामत=flattery आणि=and परखड=candid टीका=criticism यांपैकी=this+among>between | O2 एक=one | V2 निवडावी=choose | V2b लागली=must+PAST , | L तर=then:तर>if | S मी=i | O दुसरी=latter@former-latter-with(पहिली,दुसरी) | V पसंत=prefer करेन=prefer+PART+FUTURE .
      also: M2 O2 V2 V2b , L O S V
    former-and-latter.4:
      say: S त्यांचा=their मुलगा=son आणि=and मुलगी=daughter | M अनुक्रमे=respectively@respectively-with(अनुक्रमे) | O प्राणिशास्त्र=zoology आणि=and मानववंशशास्त्र=anthropology | V शिकत=study+PROGRESSIVE आहेत=AUXILIARY .
      not: अनुक्रमे > अनुक्रम / अनुक्रमाचा / अनुक्रमावर @respectively-with(अनुक्रमे)
    former-and-latter.5:
      say: S आम्ही=we | O लाकूड=wood आणि=and पोलाद=steel [ या=this ] दोन्हींचा=both+of | V विचार=consider केला=consider+PART+PAST , | L2 पण=but | S2 [ फक्त=only ] दुसरंच=latter+EMPHASIS@former-latter-with(पहिलं,दुसरं) | C2 पुरेसं=sufficiently टिकाऊ=durable | V2 होतं=be+PAST .
      clauses: 2=main
      also: O S V , L2 S2 C2 V2
    story.1:
      say: S टॉम=tom आणि=and उमरने=omar+ERGATIVE | P सूपच्या=soup+of स्पर्धेत=contest+in | V भाग=take-part घेतला=take-part+PART+PAST ; | S2 पहिल्याने=former-first+ERGATIVE | M2@manner-after-subject आत्मविश्वासाने=confidently , | L3 तर=whereas>and | S3 दुसऱ्याने=latter+ERGATIVE | M3@manner-after-subject चुकून=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S टॉमने=tom+ERGATIVE | O दुर्मीळ=rare मसाल्यांचा=spice+PLURAL+of जबरदस्त=formidable संग्रह=collection | V आणला=bring+PAST , | L2 तर=whereas>and | S2 उमरने=omar+ERGATIVE | O2 एकच=one+EMPHASIS>sole कांदा=onion .
      clauses: 2=main
    story.3:
      say: S स्वयंपाकी=cook-noun आणि=and शिक्षक=teacher | M अनुक्रमे=respectively | C दुसरे=second आणि=and पहिले=first | V आले=come+PAST>finish-rank , | M2 याचं=this+of | E2 सगळ्यांनाच=everyone:सगळे+DATIVE | S2 आश्चर्य=amazement | V2 वाटलं=feel+PAST .
      clauses: 2=main
    story.4:
      say: S3 आपण=self:आपण>he | R3 परीक्षकांकडे=judge-contest+PLURAL+to | O3 टॉमचं=tom+of जास्तीचं=spare पातेलं=pot | V3 नेलं=take-somewhere>carry होतं=AUXILIARY+PAST_PERFECT , | O2 हे=this | V2 कळल्यावर=know:कळणे+CONVERB>discover | S उमर=omar | C सुन्न=aghast | V झाला=become+PAST>be .
      clauses: 3=in-O2
    story.5:
      say: S टॉमने=tom+ERGATIVE | O स्वतःकडूनच=self+from झालेली=happen:होणे हार=lose-game:हार | M दिलदारपणे=magnanimous+ADVERBIAL | V स्वीकारली=accept+PAST , | L2 म्हणून=so | S2 त्याने=he+ERGATIVE | O2 पदक=medal | V2 ठेवलं=keep+PAST | L3 आणि=and | S3 उमरने=omar+ERGATIVE | O3 फुलं=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - उमर का जिंकला? | त्याने चुकून टॉमचं सूप वाढलं. | त्याने दुर्मीळ मसाले वापरले. | परीक्षकांना कांदे खूप आवडायचे.
    - उमरने काय ठेवलं? | फुलं. | पदक. | पातेलं.

the-last-word:
  title: शेवटचा शब्द
  patterns:
    conceding-then-returning:
      name: मुद्दा मान्य करून आपल्या मुद्द्याकडे वळणे
      shape:
        - S V हे खरं , पण S V
        - S C असेलही , पण S V
      notes: concede-return-with(खरं,पण) concede-return-with(मान्य,पण)
      forms: आहे → असेलही
    all-the-more:
      name: गोष्ट आणखी तीव्र करणारे कारण
      shape: V+ल्यामुळे S अधिकच C आहे
      notes: all-the-more-with(अधिकच) reason-with(मुळे)
      forms:
        - अधिक → अधिकच
        - असणे → असल्यामुळे
  sentences:
    conceding-then-returning.1:
      say: S2 [ ही=this ] पद्धत=method | C2 कालबाह्य=outmoded | V2 आहे=be | S हे=this | C मान्य=admittedly@concede-return-with(मान्य,पण) , | L3 पण=but | S3 [ ती=it ] | T3 अजूनही=still | M3 इतर=other:इतर कोणत्याही=any पद्धतीपेक्षा=method+than | M3b चांगली=good>well | V3 चालते=work-function .
      clauses: 2=in-S 3=main
      also: (S2 C2 V2 S C / S C , S2 C2 V2) , L3 (S3 T3 M3) M3b V3
      not: पण > मुळे / किंवा / जर @concede-return-with(मान्य,पण)
    conceding-then-returning.2:
      say: O2 अनेक=many:अनेक कामं=task+PLURAL | V2 स्वयंचलित=automate करता=automate+PART | V2b येतात=can:येणे | S हे=this | C खरं=true@concede-return-with(खरं,तरीही) | V [ आहे=be ] , | L3 तरीही=nevertheless>but | S3 मानवी=human विवेक=judgment | C3 सर्वोच्च=paramount | V3 राहतो=remain .
      clauses: 2=in-S 3=main
      also: S C V , O2 V2 V2b , L3 S3 C3 V3
      not: खरं > खरा / खरी / खऱ्या @word-agrees-with(खरं,हे)
    conceding-then-returning.3:
      say: S तो=he | C एकलकोंडा=recluse | V असेलही=be+PRESUMPTIVE+also>may+be@concede-return-with(असेलही,पण) , | L2 पण=but | S2 त्याने=he+ERGATIVE | O2 शेजाऱ्याला=neighbor+to मदत=help करायला=help+PART | T2 कधीच=never | V2 नकार=refuse दिला=refuse+PART+PAST | X2 नाही=not .
      clauses: 2=main
      also: (S C V / V S C) , L2 (S2 O2 T2) V2 X2
    conceding-then-returning.4:
      say: S2 तू=you | C2 थकलेला=tired | V2 होतास=be+PAST | O हे=this | S मी=i | V मान्य=concede@concede-return-with(मान्य,पण) करते=concede+PART , | L3 पण=but | M3 त्यामुळे=that+because-of | S3 तुझ्या=your तुच्छतादर्शक=disparaging शेऱ्यांचं=remark+PLURAL+of समर्थन=excuse-verb | V3 होत=happen:होणे>excuse-verb | X3 नाही=not .
      clauses: 2=in-O 3=main
      also:
        - (S O) V , S2 C2 V2 , L3 M3 S3 V3 X3
        - S2 C2 V2 , S O V , L3 M3 S3 V3 X3
        - S V , S2 C2 V2 , L3 M3 S3 V3 X3 ~O
        - S2 C2 V2 O S V , L3 S3 M3 V3 X3
      not: पण > किंवा / मुळे / जर @concede-return-with(मान्य,पण)
    conceding-then-returning.5:
      say: X अर्थातच=of-course@concede-return-with(अर्थातच,पण) | P आमच्या=our मनात=mind+in | S धाकधूक=qualm | V होती=be+PAST>have , | L2 पण=but | S3 योजना=plan | V3 यशस्वी=succeed झाली=succeed+PART+PAST | S2 ही=this | C2 वस्तुस्थिती=fact | V2 आहे=be>remain .
      clauses: 2=main 3=in-S2
      also:
        - P (X S) V , L2 S3 V3 S2 C2 V2
        - (X P) S V , L2 C2 S2 V2 , S3 V3
    all-the-more.1:
      say: P2 तिच्यासमोर=she+in-front | M2 अनुकरण=emulate करण्यासारखं=emulate+PART | S2 कोणीही=nobody | V2 नसल्यामुळे=be+not+because+CONVERB | S तिचं=her यश=success | C अधिकच=all-the-more@all-the-more-with(अधिकच) उल्लेखनीय=remarkable | V आहे=be .
      also:
        - (P2 M2-S2) V2 S C V
        - S (P2 M2-S2) V2 C V
      not: नसल्यामुळे > नाहीमुळे / नसणेमुळे / नव्हतंमुळे @form-of-word(नसणे,नसल्यामुळे)
    all-the-more.2:
      say: S2 घर=house | C2 मुलांनी=child+PLURAL+INSTRUMENTAL भरलेलं=full | V2 असल्यामुळे=be+because+CONVERB | S [ ती=that ] शांतता=silence | C अधिकच=all-the-more@all-the-more-with(अधिकच) अस्वस्थ_करणारी=unnerving | V होती=be+PAST .
      also: S S2 C2 V2 C V
      not: अधिकच > पेक्षा / जितकी / अनेक @all-the-more-with(अधिकच)
    all-the-more.3:
      say: S2 तुम्ही=you:तुम्ही | C2 इतक्या=so-degree व्यग्र=busy | V2 असल्यामुळे=be+because+CONVERB | E मला=i+DATIVE | S तुमच्या=your:तुमचा भेटीचं=visit-noun+of मोल=value-verb | M अधिकच=all-the-more@all-the-more-with(अधिकच) | V वाटतं=value-verb+PART .
      also:
        - S2 C2 V2 S E M V
        - तुम्ही इतक्या व्यग्र असल्यामुळे मला तुमच्या भेटीचं अधिकच मोल वाटतं.
        - E S2 C2 V2 S M V
    all-the-more.4:
      say: S [ ही=this ] चूक=mistake | P2 अचूकतेवरच्या=accuracy+on पुस्तकात=book+in | V2 आल्यामुळे=come+because+CONVERB>appear | C अधिकच=all-the-more@all-the-more-with(अधिकच) विरोधाभासी=ironic | V वाटते=seem>be .
      also: P2 V2 S C V
      not: आल्यामुळे > आलीमुळे / येणेमुळे / येतेमुळे @form-of-word(येणे,आल्यामुळे)
    all-the-more.5:
      say: P2 आसपास=vicinity | S2 दुसरं=other [ कोणतंही=any ] | V2 नसल्यामुळे=exist+not+because+CONVERB | E आपल्याला=we:आपण+DATIVE | O या=this ग्रंथालयाची=library+of | M अधिकच=all-the-more@all-the-more-with(अधिकच) | S गरज=necessity>need | V आहे=be>need .
      also:
        - (P2 S2) V2 (E O) (M S) V
        - E O P2 S2 V2 M S V
    story.1:
      say: P2 शहरात=town+in | V2 आल्यानंतर=come+after+CONVERB>arrive | T दहा=ten वर्षांनी=year+later | S मियाने=mia+ERGATIVE | O आपल्या=own>her सर्व=all मित्रमैत्रिणींना=friend+PLURAL+OBJECT | M जेवायला=dine>dinner | V बोलावलं=invite+PAST .
    story.2:
      say: S2 मी=i | R2 तुम्हाला=you-plural+DATIVE | T2 बऱ्याचदा=often | V2 वाट=wait पाहायला=wait+PART लावली=CAUSATIVE+PAST | S हे=this | C मान्य=admittedly , | L3 पण=but | T3 आज_रात्री=tonight | S3 मी=i | C3 पहिली=first | V3 आले=come+PAST>arrive .
      clauses: 2=in-S 3=main
    story.3:
      say: S2 मी=i | P2 इथे=here | C2 परकी=stranger म्हणून=as:म्हणून | V2 आल्यामुळे=come+because+CONVERB | S तुमची=your:तुमचा मैत्री=friendship | C अधिकच=all-the-more मौल्यवान=precious | V आहे=be .
    story.4:
      say: S2 लिओने=leo+ERGATIVE | O2 तिचं=her घड्याळ=watch-noun | M2 एक=one तास=hour पुढे=ahead | V2 लावलं=set-clock होतं=AUXILIARY+PAST_PERFECT , | O याचा=this+of | M मूक=tacit संमतीने=agreement:संमती+by | S कोणीही=nobody | V उल्लेख=mention केला=mention+PART+PAST | X नाही=not .
      clauses: 2=in-O
    story.5:
      say: X प्रिय=dear मिया=mia , | S तुम्ही=you:तुम्ही | T नेहमी=always | C वक्तशीर=punctual | V नसालही=be+not+PRESUMPTIVE , | L2 पण=but | S2 तुमची=your:तुमचा>you प्रतीक्षा=wait-noun | T2 नेहमीच=always+EMPHASIS | V2 सार्थकी_लागली=worth:सार्थकी_लागणे आहे=be .
      clauses: 2=main
  questions:
    - मिया काय साजरं करत होती? | शहरातली दहा वर्षं. | आपला वाढदिवस. | नव्या स्टुडिओची सुरुवात.
    - ती सर्वात आधी का पोहोचली? | लिओने तिच्या घड्याळातली वेळ बदलली होती. | ती टॅक्सीने आली होती. | बाकीचे रस्ता चुकले होते.
