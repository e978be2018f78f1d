people-and-things:
  title: माणसे आणि वस्तू
  patterns:
    one-who-does:
      name: क्रियेवरून व्यक्तीचे किंवा वस्तूचे वर्णन
      shape: O V+णारा S … V
      notes: relative-by-verb-form(करणारा) relative-before-noun adjective-agrees
      forms:
        - करणे → करणारा, करणारी, करणारं, करणारे
        - राहणे → राहणारी
    thing-acted-on:
      name: वस्तूवर झालेल्या क्रियेवरून तिचे वर्णन
      shape: S+ने V+लेला S … V
      notes: relative-by-verb-form(बनवलेला) relative-before-noun ergative-doer
      forms:
        - बनवला → बनवलेला
        - दिला → दिलेला
        - घेतल्या → घेतलेल्या
  sentences:
    one-who-does.1:
      say: O2 जुन्या=old मोटारसायकली=motorcycle+PLURAL | V2 दुरुस्त=repair करणाऱ्या=repair+PART+ATTRIBUTIVE@relative-by-verb-form(करणाऱ्या) | O [ एका=INDEFINITE ] मेकॅनिकला=mechanic+OBJECT | S मी=i | V ओळखतो=know-person .
      clauses: 2=in-O
      also:
        - S O2 V2 O V
        - मी एका जुन्या मोटारसायकली दुरुस्त करणाऱ्या मेकॅनिकला ओळखतो.
      not: करणाऱ्या > करतो / करणे @relative-by-verb-form(करणाऱ्या) / करणारी @adjective-agrees
    one-who-does.2:
      say: P2 वरच्या_मजल्यावर=upstairs | V2 राहणारी=live+ATTRIBUTIVE@relative-by-verb-form(राहणारी) | S बाई=woman | C आर्किटेक्ट=architect | V आहे=be .
      clauses: 2=in-S
      not: राहणारी > राहणारा @adjective-agrees / राहते / राहणे @relative-by-verb-form(राहणारी)
    one-who-does.3:
      say: P2 बेटावर=island+to | V2 जाणारी=go+ATTRIBUTIVE@relative-by-verb-form(जाणारी) | S फेरीबोट=ferry | C हीच=this+EMPHASIS | V [ आहे=be ] | X [ का=QUESTION ] ?
      clauses: 2=in-S
      also:
        - C P2 V2 S V X
        - C V X P2 V2 S
        - C S P2 V2 V X
    one-who-does.4:
      say: E आम्हाला=we+DATIVE | O2 दोन=two भाषा=language | M2 अस्खलितपणे=fluently | V2 बोलणारे=speak+ATTRIBUTIVE@relative-by-verb-form(बोलणारे) | S स्वयंसेवक=volunteer | V हवे=need [ आहेत=AUXILIARY ] .
      clauses: 2=in-S
      also:
        - E (O2 M2) V2 S V
        - (O2 M2) V2 S E V
      not: बोलणारे > बोलतात / बोलत @relative-by-verb-form(बोलणारे) / बोलणारी @adjective-agrees
    one-who-does.5:
      say: E माझ्या=my शेजाऱ्यांकडे=neighbor+PLURAL+at | T2 रात्रभर=night+throughout | V2 भुंकणारं=bark+ATTRIBUTIVE@relative-by-verb-form(भुंकणारं) | S [ एक=INDEFINITE ] कुत्र्याचं_पिल्लू=puppy | V आहे=be>have .
      clauses: 2=in-S
      also:
        - T2 V2 S E V
        - माझ्या शेजाऱ्यांकडे एक रात्रभर भुंकणारं कुत्र्याचं पिल्लू आहे.
    thing-acted-on.1:
      say: S2 टॉमने=tom+ERGATIVE | V2 बनवलेला=make+ATTRIBUTIVE>bake@relative-by-verb-form(बनवलेला) | S पाई=pie | C चविष्ट=delicious | V आहे=be .
      clauses: 2=in-S
      not: बनवलेला > बनवणारा / बनवून / बनवतो @relative-by-verb-form(बनवलेला)
    thing-acted-on.2:
      say: S2 तुम्ही=you:तुम्ही | V2 पाठवलेला=send+ATTRIBUTIVE@relative-by-verb-form(पाठवलेला) | O दस्तऐवज=document | E मला=i+DATIVE | V उघडता=open | Vb येत=can:येणे | X नाही=not .
      clauses: 2=in-O
      also: (S2-V2-O E) V (Vb X)
    thing-acted-on.3:
      say: S साराने=sara+ERGATIVE | S2 उमरने=omar+ERGATIVE | R2 [ तिला=she+to ] | V2 दिलेला=give+ATTRIBUTIVE@relative-by-verb-form(दिलेला) | O हार=necklace | V घातला=wear+PERFECT आहे=AUXILIARY .
      clauses: 2=in-O
      also:
        - S R2 S2 V2 O V
        - S2 R2 V2 O S V
      not: दिलेला > दिलेली @adjective-agrees / देणारा / देतो @relative-by-verb-form(दिलेला)
    thing-acted-on.4:
      say: S2 आपण=we:आपण | V2 नेमलेला=hire+ATTRIBUTIVE@relative-by-verb-form(नेमलेला) | S लेखापाल=accountant | C खूप=very विश्वासू=reliable | V आहे=be .
      clauses: 2=in-S
    thing-acted-on.5:
      say: S2 तू=you | V2 [ विकत=buy ] घेतलेल्या=buy+PART+ATTRIBUTIVE@relative-by-verb-form(घेतलेल्या) | S आठवणीच्या_वस्तू=souvenir+PLURAL | P कुठे=where | V आहेत=be ?
      clauses: 2=in-S
      also: P V S2 V2 S
      not: घेतलेल्या > घेतलेला @adjective-agrees / घेऊन / घेतोस @relative-by-verb-form(घेतलेल्या)
    story.1:
      say: T2 गेल्या=last-previous:गेला हिवाळ्यात=winter+in | V2 विणलेले=knit+ATTRIBUTIVE | S हातमोजे=glove+PLURAL | E मियाला=mia+DATIVE | V सापडत=find | X नाहीत=not .
      clauses: 2=in-S
    story.2:
      say: S ती=she | O2 सगळ्यावर=everything+on | V2 लक्ष=attention>notice ठेवणाऱ्या=keep+ATTRIBUTIVE | R शेजारच्या=neighbor:शेजारचा सिल्वा_काकांना=mr-silva+to | V विचारते=ask .
      clauses: 2=in-R
    story.3:
      say: O2 मऊ=soft , उबदार=warm वस्तू=object>thing | V2 चोरणाऱ्या=steal+ATTRIBUTIVE | O एका=INDEFINITE चोराला=thief+OBJECT | S मी=i | V ओळखतो=know-person .
      clauses: 2=in-O
    story.4:
      say: P त्यांच्या=his+HONORIFIC तळघरात=basement+in | S तीन=three चिमुकली=tiny मांजरीची_पिल्लं=kitten+PLURAL | Pb हातमोज्यांवर=glove+on | V झोपली=sleep आहेत=AUXILIARY .
    story.5:
      say: S मिया=mia | O त्यांच्या=their आईला=mother+OBJECT | V माफ=forgive करते=forgive+PART | L2 आणि=and | R2 तिच्यासाठी=she+for | O2 स्कार्फसुद्धा=scarf+also | V2 आणते=bring .
      clauses: 2=main
  questions:
    - हातमोजे कुठे आहेत? | तळघरात. | बागेत. | पलंगाखाली.
    - मिया पिल्लांच्या आईसाठी काय आणते? | स्कार्फ. | थोडं दूध. | उशी.

arrangements:
  title: ठरवाठरवी
  patterns:
    real-condition:
      name: अट आणि तिचा परिणाम
      shape: जर S V+ला , तर S V+ईल
      notes: condition-with(तर) fixed-pair(जर,तर) verb-form-before(तर,PAST)
      forms:
        - पडणे → पडला तर
        - करणे → केलं तर
        - होणे → झालं नाही तर
    exception-or-requirement:
      name: एकमेव अपवाद किंवा अट सांगणे
      shape:
        - V+ल्याशिवाय S V नाही
        - S V असेल तर S V
      notes: unless-with(शिवाय) condition-with(तर)
      forms:
        - असणे → असल्याशिवाय
        - करणे → केल्याशिवाय
  sentences:
    real-condition.1:
      say: L2 [ जर=if ] | T2 उद्या=tomorrow | S2 पाऊस=rain>rain-verb | V2 पडला=fall+PAST>rain-verb , | L तर=then:तर@condition-with(तर) | S [ आपण=we:आपण ] | O सहल=picnic | V रद्द=cancel करू=cancel+PART+FUTURE .
      also:
        - (L2 T2 S2) V2 , L (S O) V
        - S O V , (L2 T2) S2 V2 L
      not: तर > पण / किंवा / जर @fixed-pair(जर,तर)
    real-condition.2:
      say: L2 [ जर=if ] | S2 [ तुम्ही=you:तुम्ही ] | T2 आज=today | V2 नोंदणी=register केली=register+PART+PAST , | L तर=then:तर@condition-with(तर) | E [ तुम्हाला=you:तुम्ही+DATIVE ] | S सवलत=discount | V मिळेल=get+FUTURE .
      also:
        - (L2 S2 T2) V2 , L E S V
        - E S V , (L2 S2 T2) V2 L
      not: केली > करणे / करून / करत @verb-form-before(तर,PAST)
    real-condition.3:
      say: L2 [ जर=if ] | S2 दुखणं=pain | V2 वाढलं=grow+PAST>become+bad , | L तर=then:तर@condition-with(तर) | R [ मला=i+DATIVE ] | T लगेच=immediately | V फोन=call करा=call+PART+IMPERATIVE .
      also:
        - (L2 S2) V2 , L (R T) V
        - (R T) V , (L2 S2) V2 L
      not: वाढलं > वाढणे / वाढून / वाढत @verb-form-before(तर,PAST)
    real-condition.4:
      say: L2 [ जर=if ] | E2 लिओला=leo+DATIVE | S2 व्हिसा=visa | V2 मिळाला=get+PAST , | L तर=then:तर@condition-with(तर) | S तो=he | M विमानाने=plane+by>fly | P भारतात=india+to | V जाईल=go+FUTURE>fly .
      also:
        - (L2 E2 S2) V2 , L S (M P) V
        - (L2 E2) S2 V2 , L P S M V
    real-condition.5:
      say: L2 [ जर=if ] | S2 चपला=sandal+PLURAL | V2 बसल्या=fit+PAST | X2 नाहीत=not , | L तर=then:तर@condition-with(तर) | E [ मला=i+DATIVE ] | S पैसे=money>refund | V परत=back मिळतील=get+FUTURE | X [ का=QUESTION ] ?
      also:
        - (L2 S2) (V2 X2) , L (E S) V X
        - (L2 E) S2 V2 X2 , L S V X
        - E S V X , (L2 S2) (V2 X2) L
        - जर चपला बसल्या नाहीत, तर मला परत पैसे मिळतील का?
    exception-or-requirement.1:
      say: S2 तातडीचं=urgent [ काम=work-noun ] | V2 असल्याशिवाय=be+CONVERB+unless@unless-with(शिवाय) | S [ मी=i ] | R तुला=you+DATIVE | V फोन=call करणार=call+PART+FUTURE | X नाही=not .
      also:
        - (S2-V2 S R) V X
        - तातडीचं काम असल्याशिवाय मी तुला फोन नाही करणार.
        - S R V X , S2 V2
      not: असल्याशिवाय > आहेशिवाय / असणेशिवाय / असलाशिवाय @form-of-word(असणे,असल्याशिवाय)
    exception-or-requirement.2:
      say: S2 [ तू=you ] | M2 काळजीपूर्वक=carefully | V2 चालवणार=drive+FUTURE असशील=AUXILIARY | L तर=then:तर>as-long-as@condition-with(तर) | O माझी=my व्हॅन=van | V नेऊ=take-somewhere>borrow | Vb शकतेस=can>may-allowed .
      also:
        - M2 V2 L (S2 O) V Vb
        - S2 (O M2) V2 L V Vb
        - S2 O V Vb , M2 V2 L
    exception-or-requirement.3:
      say: O2 आरक्षण=reservation | V2 केल्याशिवाय=do+CONVERB+unless@unless-with(शिवाय) | E [ आपल्याला=we:आपण+DATIVE ] | S टेबल=table | V मिळणार=get+FUTURE | X नाही=not .
      also:
        - (O2-V2 E S) (V X)
        - E S V X , O2 V2
      not: केल्याशिवाय > केलंशिवाय / करणेशिवाय / करतोशिवाय @form-of-word(करणे,केल्याशिवाय)
    exception-or-requirement.4:
      say: C2 स्वच्छ=clean | V2 असेल=be+FUTURE | L तर=then:तर>as-long-as@condition-with(तर) | S कोणतंही=any हॉस्टेल=hostel | V चालेल=fine-acceptable .
      also:
        - S V , C2 V2 L
        - S C2 V2 L V
        - हॉस्टेल स्वच्छ असेल तर कोणतंही चालेल.
      not: असेल तर > असणे तर / असून तर @form-of-word(असणे,असेल) / असेल शिवाय @condition-with(तर)
    exception-or-requirement.5:
      say: S2 वादळ=storm | V2 आलं=come+PAST>exist | X2 नाही=not>unless | L तर=then:तर>unless@condition-with(तर) | S वाद्यवृंद=orchestra | P उघड्यावर=outdoors | V वादन_करेल=play-music:वादन_करणे+FUTURE .
      also:
        - S2 (V2 X2) L (S P) V
        - S S2 V2 X2 L P V
        - S P V , S2 (V2 X2) L
    story.1:
      say: S2 तू=you | T2 शनिवारी=saturday+on | O2 आमच्या=our मुलीला=daughter+OBJECT>babysit | V2 सांभाळलंस=babysit:सांभाळणे+PAST , | L तर=then:तर>if | S मी=i | R तुझ्यासाठी=you+for | O रात्रीचं_जेवण=dinner | V बनवेन=make+FUTURE>cook .
    story.2:
      say: S नीना=nina | V कचरते=hesitate , | L2 कारण=because | E2 तिला=she+DATIVE | S2 त्याचं=his भयंकर=horrible कोबीचं=cabbage+of सूप=soup | T2 अजूनही=still | V2 आठवतं=remember .
    story.3:
      say: S2 तू=you | V2 मदत=help केली=help+PART | X2 नाहीस=not>unless , | L तर=then:तर | S माझी=my>i आणि=and साराची=sara+of जॅझची=jazz+of मैफल=concert | V हुकेल=miss-event+FUTURE .
    story.4:
      say: S2 तू=you | O2 स्वयंपाक=cooking>cook न=not:न करण्याचं=do+of वचन=promise | V2 देणार=promise+PART असशील=AUXILIARY | L तरच=then:तर+EMPHASIS>as-long-as | S मी=i | V येईन=come+FUTURE !
    story.5:
      say: T शनिवारी=saturday+on | S उमर=omar | O पिझ्झा=pizza | V मागवतो=order | L2 आणि=and | S2 त्याची=his मुलगी=daughter | O2 नीनाचे=nina+of | M2 मनापासून=warmly | V2 आभार=thank मानते=thank+PART .
      clauses: 2=main
  questions:
    - उमर आणि साराला कुठे जायचं आहे? | मैफलीला. | लग्नाला. | रेस्टॉरंटमध्ये.
    - उमरला कोणतं वचन द्यावं लागतं? | स्वयंपाक न करण्याचं. | उशीर न करण्याचं. | न गाण्याचं.

what-happened:
  title: काय घडले
  patterns:
    background-and-event:
      name: एखादी घटना घडली तेव्हा काय चालू होते
      shape:
        - S V+त असताना S V+ला
        - S V+त होता , तेव्हा S V+ला
      notes: when-with(असताना) auxiliary-forms-tense(होता,IMPERFECT)
      forms:
        - खेळणे → खेळत असताना, खेळताना
        - करणे → करत होतो
    before-after-doing:
      name: एक क्रिया दुसरीच्या आधी किंवा नंतर
      shape:
        - V+ण्याआधी S V
        - V+ल्यानंतर S V
      notes: before-with(आधी) after-with(नंतर) converb-before-main
      forms:
        - जाणे → जाण्याआधी, गेल्यानंतर
        - करणे → करण्याआधी, केल्यानंतर
  sentences:
    background-and-event.1:
      say: S2 मी=i | O2 शर्टाला=shirt+to | V2 इस्त्री=iron-verb करत=iron-verb+PART असताना=while+CONVERB@when-with(असताना) | S फोन=phone | V वाजला=ring-verb+PAST .
      also:
        - O2 S2 V2 S V
        - S V , S2 O2 V2
      not: करत > केली / करणे / करतो @verb-form-before(असताना,PROGRESSIVE)
    background-and-event.2:
      say: O2 टेनिस=tennis | V2 खेळताना=play+while+CONVERB@when-with(खेळताना) | S नीनाचं=nina+of मनगट=wrist | V दुखावलं=hurt-injure+PAST .
      also:
        - S O2 V2 V
        - नीनाचं टेनिस खेळताना मनगट दुखावलं.
      not: खेळताना > खेळते / खेळणे / खेळली @form-of-word(खेळणे,खेळताना)
    background-and-event.3:
      say: S2 आम्ही=we | O2 पूल=bridge | V2 ओलांडत=cross+PROGRESSIVE होतो=AUXILIARY+PAST@auxiliary-forms-tense(होतो,IMPERFECT) , | L तेव्हा=then:तेव्हा>when-link | S इंजिन=engine | V बंद=stop:बंद_पडणे पडलं=stop:बंद_पडणे+PART+PAST .
      also: S V , L S2 O2 V2
      not: होतो > आहोत / असू @tense-matches-time / होता @verb-agrees
    background-and-event.4:
      say: S2 सगळे=everyone:सगळे | V2 झोपलेले=sleep असताना=while+CONVERB@when-with(असताना) | S [ एक=INDEFINITE ] चोर=burglar | P घरात=house+into | V शिरला=enter+PAST .
      also: (S2-V2 S P) V
    background-and-event.5:
      say: S2 [ तुम्ही=you:तुम्ही ] | O2 स्फोट=explosion | V2 ऐकला=hear+PAST , | L तेव्हा=then:तेव्हा>when-link | S तुम्ही=you:तुम्ही | O काय=what | V करत=do+PROGRESSIVE होतात=AUXILIARY+PAST@auxiliary-forms-tense(होतात,IMPERFECT) ?
      also:
        - S2 O2 V2 , L O V ~S
        - S O V , S2 O2 V2 L
    before-after-doing.1:
      say: O2 जखमेला=wound+to | V2 स्पर्श=touch करण्याआधी=touch+PART+before+CONVERB@before-with(आधी) | O हात=hand | V धू=wash+IMPERATIVE .
      also: O (O2-V2 V)
      not: करण्याआधी > करणेआधी / करतोआधी / करूनआधी @form-of-word(करणे,करण्याआधी)
    before-after-doing.2:
      say: O2 सुटकेस=suitcase | V2 रिकामी=unpack केल्यानंतर=unpack+PART+after+CONVERB@after-with(नंतर) | S मियाने=mia+ERGATIVE | O [ एक=INDEFINITE ] छोटी=short डुलकी=nap | V घेतली=take+PAST .
      also: S O2 V2 O V
      not: केल्यानंतर > केलीनंतर / करणेनंतर / करतेनंतर @form-of-word(करणे,केल्यानंतर)
    before-after-doing.3:
      say: M2 मासे_पकडायला=fish-verb | V2 जाण्याआधी=go+before+CONVERB@before-with(आधी) | S मी=i | T नेहमी=always | O हवामानाचा_अंदाज=forecast | V पाहतो=see>check .
      also: (M2-V2 S T O) V
    before-after-doing.4:
      say: S2 लोणी=butter | V2 वितळल्यानंतर=melt+after+CONVERB@after-with(नंतर) | O इतर=other:इतर साहित्य=ingredient | V घाल=add+IMPERATIVE .
      also: O S2 V2 V
      not: वितळल्यानंतर > वितळलंनंतर / वितळणेनंतर / वितळेलनंतर @form-of-word(वितळणे,वितळल्यानंतर)
    before-after-doing.5:
      say: V2 सही=sign करण्याआधी=sign+PART+before+CONVERB@before-with(आधी) | S त्यांनी=they+ERGATIVE | O करारावर=agreement+on | V चर्चा=discuss केली=discuss+PART+PAST .
      also: (V2 S O) V
    story.1:
      say: P2 विमानतळावर=airport+at | M2 मियाबरोबर=mia+with | V2 वाट=wait पाहत=wait+PART असताना=while+CONVERB | E लिओच्या=leo+of | V लक्षात=notice | S एक=INDEFINITE अडचण=problem | Vb आली=notice+PART+PAST .
    story.2:
      say: P2 घरून=home+from | V2 निघण्याआधी=leave+before+CONVERB | S मी=i | O पासपोर्ट=passport | P सुरक्षित=safe जागी=place+in | V ठेवला=put+PAST , | L3 पण=but | P3@fragment-alone कुठे=where ?
      clauses: 3=main
    story.3:
      say: O2 त्याचं=his सगळं=all:सगळा सामान=luggage | V2 धुंडाळल्यानंतर=search-through+after+CONVERB | S मिया=mia | V3 उसासा=sigh टाकून=sigh+PART+CONVERB | V खाली=sit-down बसली=sit-down+PART+PAST .
    story.4:
      say: S2 लिओ=leo | O2 टॅक्सीसाठी=taxi+for | V2 फोन=call करत=call+PART असताना=while+CONVERB | S ती=she | M अचानक=suddenly | V खुदकन_हसली=giggle+PAST .
    story.5:
      say: S तू=you | P दुसऱ्या=other हातात=hand+in | O काय=what | V धरलं=hold आहेस=AUXILIARY ?
  questions:
    - पासपोर्ट कुठे होता? | लिओच्या हातात. | लिओच्या सामानात. | लिओच्या घरी.
    - मिया हसली तेव्हा लिओ काय करत होता? | टॅक्सीसाठी फोन करत होता. | तिकीट काढत होता. | सुटकेस उघडत होता.

goals:
  title: उद्दिष्टे
  patterns:
    own-purpose:
      name: आपला हेतू सांगणे
      shape: S O V+ण्यासाठी … V
      notes: purpose-with(साठी) clause-before-main
      forms:
        - उघडणे → उघडण्यासाठी
        - पाहणे → पाहण्यासाठी, पाहायला
    purpose-for-others:
      name: दुसऱ्यासाठी काही करणे
      shape:
        - S V+आवं म्हणून S V
        - S V नये म्हणून S V
        - S V , म्हणजे S V+ईल
      notes: purpose-for-other-with(म्हणून) purpose-for-other-with(म्हणजे) subjunctive-for-unreal
      forms:
        - समजणे → समजावं म्हणून
        - येणे → यावं म्हणून, येऊ नये म्हणून
  sentences:
    own-purpose.1:
      say: S टॉम=tom | O2 रेस्टॉरंट=restaurant | V2 उघडण्यासाठी=open+for>open+so-that@purpose-with(साठी) | O पैसे=money | V साठवत=save-money+PROGRESSIVE आहे=AUXILIARY .
      also: (S O2-V2 O) V
      not: उघडण्यासाठी > उघडणेसाठी / उघडतोसाठी / उघडल्यासाठी @form-of-word(उघडणे,उघडण्यासाठी)
    own-purpose.2:
      say: O2 ताण=stress | V2 कमी=reduce करण्यासाठी=reduce+PART+for@purpose-with(साठी) | S मी=i | O योगासनं=yoga | V करते=do .
      also: (S O2-V2 O) V
      not: करण्यासाठी > करतेसाठी / करूनसाठी / केल्यासाठी @form-of-word(करणे,करण्यासाठी)
    own-purpose.3:
      say: O2 शिष्यवृत्ती=scholarship | V2 मिळवण्यासाठी=get:मिळवणे+for@purpose-with(साठी) | S नीना=nina | M कसून=hard-adv | V अभ्यास=study:अभ्यास_करणे करत=study:अभ्यास_करणे+PART आहे=AUXILIARY .
      also:
        - S O2 V2 M V
        - S M V , O2 V2
    own-purpose.4:
      say: O2 सूर्योदय=sunrise | V2 पाहण्यासाठी=watch+for@purpose-with(साठी) | S आम्ही=we | P टेकडीवर=hill+on | V चढलो=climb+PAST .
      also: (S O2-V2 P) V
      not: पाहण्यासाठी > पाहणेसाठी / पाहतोसाठी / पाहूसाठी @form-of-word(पाहणे,पाहण्यासाठी)
    own-purpose.5:
      say: O2 पेमेंट=payment | V2 निश्चित=confirm करण्यासाठी=confirm+PART+for@purpose-with(साठी) | O हिरवं=green बटण=button | V दाबा=press+IMPERATIVE .
      also: O O2 V2 V
    purpose-for-others.1:
      say: M सावकाश=slowly | V बोला=speak+IMPERATIVE , | L2 म्हणजे=so-that:म्हणजे@purpose-for-other-with(म्हणजे) | E2 [ मला=i+DATIVE ] | O2 सगळ्याचं=everything+of | V2 भाषांतर=translate करता=translate+PART | V2b येईल=can:येणे+FUTURE .
      also:
        - सावकाश बोला, म्हणजे सगळ्याचं भाषांतर मला करता येईल.
        - M V , L2 O2 E2 V2 V2b
      not: म्हणजे > साठी / मुळे / म्हणणे @purpose-for-other-with(म्हणजे)
    purpose-for-others.2:
      say: E2 साराला=sara+DATIVE | V2 झोपता=sleep | V2b यावं=can:येणे+SUBJUNCTIVE | L2 म्हणून=so-that@purpose-for-other-with(म्हणून) | S उमरने=omar+ERGATIVE | O पडदे=curtain+PLURAL | V बंद=close केले=close+PART+PAST .
      also:
        - (E2-V2-V2b-L2 S O) V
        - S O V , E2 V2 V2b L2
      not: यावं > येणे / येऊन / येत @verb-form-before(म्हणून,SUBJUNCTIVE)
    purpose-for-others.3:
      say: S मी=i | O शिडी=ladder | V धरतो=hold@present-for-future , | L2 म्हणजे=so-that:म्हणजे@purpose-for-other-with(म्हणजे) | S2 [ तुम्ही=you:तुम्ही ] | V2 पडणार=fall+FUTURE | X2 नाही=not .
      also: (S O) V , L2 S2 (V2 X2)
    purpose-for-others.4:
      say: E2 मुलांना=child+PLURAL+DATIVE | V2 ऐकू=hear जाऊ=hear+PART | X2 नये=not:नये+SUBJUNCTIVE@negation-with(नये) | L2 म्हणून=so-that@purpose-for-other-with(म्हणून) | S आम्ही=we | V कुजबुजत=whisper+PROGRESSIVE आहोत=AUXILIARY .
      also:
        - S E2 V2 X2 L2 V
        - S V , E2 V2 X2 L2
      not: नये > नाही / नका / नकोस @negation-with(नये)
    purpose-for-others.5:
      say: E2 सगळ्यांना=everyone:सगळे+DATIVE | V2 समजावं=understand+SUBJUNCTIVE | L2 म्हणून=so-that@purpose-for-other-with(म्हणून) | S त्यांनी=she+HONORIFIC+ERGATIVE | O [ एक=INDEFINITE ] आकृती=diagram | V काढली=draw:काढणे+PAST .
      also:
        - S E2 V2 L2 O V
        - S O V , E2 V2 L2
        - S O E2 V2 L2 V
    story.1:
      say: R2 आपल्या=own>his नव्या=new रेस्टॉरंटसाठी=restaurant+for | O2 उपकरणं=equipment | V2 विकत=buy घ्यायला=buy+PART | S टॉम=tom | O आपली=own>his व्हॅन=van | V विकतो=sell .
    story.2:
      say: T पहिल्याच=first+EMPHASIS संध्याकाळी=evening+in | P परिसरात=neighborhood+in | S वीज=electricity | V नसते=exist+not .
    story.3:
      say: E2 टॉमला=tom+DATIVE | V2 स्वयंपाक=cooking>cook करता=do | V2b यावा=can:येणे+SUBJUNCTIVE | L2 म्हणून=so-that | S सिल्वा_काका=mr-silva | O मेणबत्त्या=candle+PLURAL | V आणतात=bring .
    story.4:
      say: S रस्त्यावरची=street+on एकमेव=only-adj उजळलेली=bright खिडकी=window | T लवकरच=soon | O उत्सुक=curious लोकांची=people+of गर्दी=crowd | V खेचते=attract:खेचणे .
    story.5:
      say: T दुसऱ्या=second>next दिवशी=day+on संध्याकाळी=evening+in | S टॉम=tom | M स्वतःच=self+EMPHASIS | O दिवे=light-lamp+PLURAL | V बंद=turn-off करतो=turn-off+PART .
  questions:
    - टॉम काय विकतो? | आपली व्हॅन. | आपली शेगडी. | आपला फ्लॅट.
    - लोक रेस्टॉरंटकडे कशामुळे येतात? | खिडकीतल्या उजेडामुळे. | जेवणाच्या वासामुळे. | कमी किमतींमुळे.

passing-it-on:
  title: निरोप पोहोचवणे
  patterns:
    reporting-statements:
      name: कोणाचे म्हणणे सांगणे
      shape: S म्हणाला की S … V
      notes: that-clause-with(की) reported-tense-stays content-after-verb
      forms:
        - म्हणणे → तो म्हणाला, ती म्हणाली
        - सांगणे → त्याने सांगितलं
    question-inside:
      name: वाक्याच्या आत प्रश्न
      shape:
        - S कुठे V ते … V
        - S V की … V का
      notes: indirect-question-with(का) indirect-question-with(ते) content-before-verb
  sentences:
    reporting-statements.1:
      say: S सारा=sara | V म्हणाली=say+PAST | L2 [ की=that-clause ] | S2 ती=she | C2 [ खूप=very ] दमलेली=exhausted | V2 आहे=be@reported-tense-stays .
      clauses: 2=O
      not: म्हणाली की > म्हणाला की @verb-agrees-gender / म्हणाली जे / म्हणाली किंवा @that-clause-with(की)
    reporting-statements.2:
      say: S घरमालकांनी=landlord+HONORIFIC+ERGATIVE | R मला=i+DATIVE | V सांगितलं=tell+PAST | L2 [ की=that-clause ] | P2 भाड्यात=rent-noun+in | S2 विजेचा=electricity+of समावेश=include | V2 आहे=include+PART@reported-tense-stays .
      clauses: 2=O
      also: (S R) V L2 (P2 S2) V2
    reporting-statements.3:
      say: S नीना=nina | V म्हणते=say | L2 [ की=that-clause@that-clause-with(की) ] | E2 तिला=she+DATIVE | S2 शेंगदाण्यांची=peanut+of ॲलर्जी=allergic | V2 आहे=be .
      clauses: 2=O
      not: की > जो / कोण / किंवा @that-clause-with(की)
    reporting-statements.4:
      say: S तू=you | R [ मला=i+DATIVE ] | V सांगितलं=tell होतंस=AUXILIARY+PAST | L2 [ की=that-clause ] | S2 सॉस=sauce | C2 तिखट=spicy | V2 नाही=be+not@reported-tense-stays !
      clauses: 2=O
      also:
        - R S V L2 S2 C2 V2
        - S2 C2 V2 , S R V ~L2
    reporting-statements.5:
      say: S विमान_कंपनीने=airline+ERGATIVE | V जाहीर=announce केलं=announce+PART+PAST | L2 [ की=that-clause ] | E2 विमानाला=plane+DATIVE>flight | S2 उशीर=delay>late | V2 होईल=become+FUTURE>be@reported-tense-stays .
      clauses: 2=O
      not: होईल > होईन / होतील / होणे @verb-agrees
    question-inside.1:
      say: S2 सर्वात=most जवळचं=near-adj औषधांचं_दुकान=pharmacy | P2 कुठे=where | V2 आहे=be | L2 [ ते=that@indirect-question-with(ते) ] | E [ तुम्हाला=you:तुम्ही+DATIVE ] | V माहीत=know आहे=know+PART | X का=QUESTION ?
      clauses: 2=S
      also:
        - E S2 P2 V2 L2 V X
        - E V X , S2 P2 V2 L2
      not: कुठे > जिथे @word-for-this-sense(कुठे,जिथे) / कुठे का @word-not-needed(का) / कोण @word-for-this-sense(कुठे,कोण)
    question-inside.2:
      say: S मियाने=mia+ERGATIVE | V विचारलं=ask+PAST | L2 [ की=that-clause ] | S2 डिलिव्हरी=delivery | C2 मोफत=free-of-charge | V2 आहे=be | X2 का=QUESTION>whether@indirect-question-with(का) .
      clauses: 2=O
      also:
        - S S2 C2 V2 X2 V ~L2
        - S2 C2 V2 X2 , S V ~L2
      not: का > जर / तर / कोण @indirect-question-with(का)
    question-inside.3:
      say: E2 विम्याला=insurance+DATIVE | S2 किती=how-much खर्च=cost-noun>cost | V2 येतो=come>cost | L2 [ ते=that@indirect-question-with(ते) ] | E मला=i+DATIVE | V आठवत=remember | X नाही=not .
      clauses: 2=S
      also:
        - E E2 S2 V2 L2 V X
        - E V X , E2 S2 V2 L2
        - विम्याला खर्च किती येतो ते मला आठवत नाही.
        - मला विम्याला खर्च किती येतो ते आठवत नाही.
        - मला आठवत नाही, विम्याला खर्च किती येतो ते.
    question-inside.4:
      say: S2 प्रयोग=experiment | M2 का=why | V2 फसला=fail+PAST | L2 [ ते=that@indirect-question-with(ते) ] | S प्राध्यापिकेने=professor+FEMININE+ERGATIVE | V समजावून=explain सांगितलं=explain+PART+PAST .
      clauses: 2=O
      also: S (S2-M2-V2-L2 V)
      not: का > कारण @word-for-this-sense(का,कारण) / म्हणून @word-for-this-sense(का,म्हणून) / कोण @word-for-this-sense(का,कोण)
    question-inside.5:
      say: S2 माझं=my पार्सल=package | V2 आलं=come>arrive [ आहे=AUXILIARY ] | X2 का=QUESTION>whether@indirect-question-with(का) | L2 [ ते=that ] | Xb [ जरा=a-little:जरा>please ] | V तपासाल=check+FUTURE+POLITE | X [ का=QUESTION ] ?
      clauses: 2=O
      also:
        - Xb S2 V2 X2 L2 V X
        - Xb V X , S2 V2 X2 L2
    story.1:
      say: S लिओ=leo | R टॉमला=tom+to | V सांगतो=tell | L2 की=that-clause | T2 आज_रात्री=tonight | S2 एक=INDEFINITE प्रसिद्ध=famous खाद्य=food:खाद्य समीक्षक=critic | V2 येणार=come+FUTURE आहेत=AUXILIARY .
      clauses: 2=O
    story.2:
      say: S2 समीक्षक=critic | C2 कोण=who | V2 आहेत=be | L2 ते=that | E टॉमला=tom+DATIVE | V माहीत=know नसतं=know+PART+not , | L3 म्हणून=so | E3 प्रत्येक=every:प्रत्येक पाहुण्याला=guest+DATIVE | S3 गोड_पदार्थ=dessert | M3 मोफत=free-of-charge | V3 मिळतो=get .
      clauses: 2=S 3=main
    story.3:
      say: T मध्यरात्री=midnight+at | S लिओ=leo | V3 फोन=call करून=call+PART+CONVERB | V विचारतो=ask | L2 की=that-clause | S2 संध्याकाळ=evening | M2 चांगली=good>well | V2 गेली=go+PAST | X2 का=QUESTION>whether .
      clauses: 2=O
    story.4:
      say: S सगळे=everyone:सगळे | C आनंदित=delighted | V झाले=become+PAST>be , | L2 पण=but | S2 पाहुण्यांपैकी=guest+among समीक्षक=critic | C2 कोण=who>which | V2 होते=be+PAST ?
      clauses: 2=main
    story.5:
      say: X माफ_कर=sorry , | S माझा=my>i तारखांचा=date+of गोंधळ=confuse-mix-up | V झाला=confuse-mix-up+PART+PAST , | S2 समीक्षक=critic | T2 उद्या=tomorrow | V2 येणार=come+FUTURE आहेत=AUXILIARY .
      clauses: 2=main
  questions:
    - टॉम प्रत्येक पाहुण्याला काय देतो? | गोड पदार्थ. | कॉफी. | सवलत.
    - लिओ माफी का मागतो? | त्याने चुकीचा दिवस सांगितला. | तो पैसे द्यायला विसरला. | त्याने टॉमची झोपमोड केली.

at-work:
  title: कामावर
  patterns:
    asking-someone-to:
      name: कोणाला काही करायला सांगणे
      shape: S R+ला O V+आयला सांगतो
      notes: ask-someone-with(करायला) receiver-marker(ला)
      forms:
        - करणे → करायला सांगितलं
        - पोहोचवणे → पोहोचवायला सांगा
    how-long-since:
      name: किती काळ आणि केव्हापासून
      shape: S T+पासून V+त आहे
      notes: since-with(पासून) present-for-continuing
      forms:
        - मंगळवार → मंगळवारपासून
        - सहा वर्षं → सहा वर्षांपासून
        - होणे → झाल्यापासून
  sentences:
    asking-someone-to.1:
      say: S नोवाक_मॅडमनी=ms-novak+ERGATIVE | R मियाला=mia+to | O2 सादरीकरण=presentation | V2 तयार=prepare करायला=prepare+PART+INFINITIVE@ask-someone-with(करायला) | V सांगितलं=ask-request+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: करायला > करते / करत / करेल @ask-someone-with(करायला)
    asking-someone-to.2:
      say: S [ माझ्या=my ] बॉसनी=boss+ERGATIVE+HONORIFIC | R मला=i+DATIVE | O2 वेबसाइट=website | V2 अपडेट=update करायला=update+PART+INFINITIVE@ask-someone-with(करायला) | V सांगितलं=tell-instruct+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: मला > मी / माझा / माझ्याने @receiver-case(DATIVE)
    asking-someone-to.3:
      say: S2 मी=i | O2 बैठकीला=meeting+to | V2 हजर=attend राहावं=attend+PART+SUBJUNCTIVE@subjunctive-for-unreal | L2 असं=QUOTATIVE | E [ तुम्हाला=you:तुम्ही+DATIVE ] | V वाटतं=feel>want | X [ का=QUESTION ] ?
      clauses: 2=S
      also:
        - E (S2 O2) V2 L2 V X
        - O2 S2 V2 L2 E V X
        - E L2 V X , S2 O2 V2
        - E V X , S2 O2 V2 ~L2
    asking-someone-to.4:
      say: S उमरने=omar+ERGATIVE | R [ आपल्या=own>his ] विद्यार्थ्यांना=student+PLURAL+to | V2 मध्ये=interrupt बोलू=interrupt+PART | X2 नका=not:नको+IMPERATIVE@negative-command-with(नका) | L2 असं=QUOTATIVE | V सांगितलं=tell-instruct+PAST .
      clauses: 2=O
      also:
        - (S R V2-X2-L2) V
        - S R V , V2 X2 ~L2
        - S R L2 V , V2 X2
    asking-someone-to.5:
      say: X [ कृपया=please ] | R त्यांना=they+to | O2 माल=goods | T2 सोमवारी=monday+on | V2 पोहोचवायला=deliver+INFINITIVE@ask-someone-with(पोहोचवायला) | V सांगा=ask-request+IMPERATIVE .
      clauses: 2=O
      also:
        - (X R) (O2 T2) V2 V
        - X (O2 T2) V2 R V
        - X (T2 R O2 / O2 R T2) V2 V
        - R (O2 T2) V2 (X V)
      not: पोहोचवायला > पोहोचवतात / पोहोचवत / पोहोचवू @ask-someone-with(पोहोचवायला)
    how-long-since.1:
      say: S सारा=sara | T सहा=six वर्षांपासून=year+since@since-with(पासून) | P या=this दवाखान्यात=clinic+in | V काम=work करत=work+PART आहे=AUXILIARY@present-for-continuing .
      also: (S T P) V
      not: वर्षांपासून > वर्षंपासून @postposition-takes-case(पासून,OBLIQUE) / वर्षांकडून / वर्षांना @since-with(पासून)
    how-long-since.2:
      say: S [ तुम्ही=you:तुम्ही ] | T कधीपासून=when+since>how-long@since-with(पासून) | C पत्रकार=journalist | V आहात=be@present-for-continuing ?
      also:
        - S C T V
        - T S C V
        - T C V S
    how-long-since.3:
      say: S आम्ही=we | T मंगळवारपासून=tuesday+since@since-with(पासून) | O तुमच्या=your:तुमचा निर्णयाची=decision+of | V वाट=wait पाहत=wait+PART आहोत=AUXILIARY .
      also: (S T O) V
      not: मंगळवारपासून > मंगळवारहून / मंगळवारकडून / मंगळवारने @since-with(पासून)
    how-long-since.4:
      say: S2 कारखाना=factory | V2 बंद=close:बंद_होणे झाल्यापासून=close:बंद_होणे+PART+since+CONVERB@since-with(पासून) | S तो=he | C बेरोजगार=unemployed | V आहे=be .
      also: S S2 V2 C V
      not: झाल्यापासून > झालापासून / होणेपासून / होतोपासून @form-of-word(होणे,झाल्यापासून)
    how-long-since.5:
      say: S मी=i | T तीन=three तासांपासून=hour+since@since-with(पासून) | O या=this निकालांचं=result+PLURAL+of | V विश्लेषण=analyze करत=analyze+PART आहे=AUXILIARY .
      also: (S T O) V
    story.1:
      say: S नोवाक_मॅडम=ms-novak | R मियाला=mia+to | R2 एका=INDEFINITE बेकरीसाठी=bakery+for | O2 लोगो=logo | V2 डिझाइन=design-verb करायला=design-verb+PART | V सांगतात=ask-request .
      clauses: 2=O
    story.2:
      say: S मी=i | T सोमवारपासून=monday+since | V चित्रं=draw काढत=draw+PART आहे=AUXILIARY | L2 आणि=and | S2 प्रत्येक=every:प्रत्येक कल्पना=idea | C2 निरुपयोगी=useless | V2 आहे=be !
      clauses: 2=main
    story.3:
      say: S नोवाक_मॅडम=ms-novak | O दहा=ten चित्रं=drawing+PLURAL | V नाकारतात=reject , | L2 पण=but | O2 एका=INDEFINITE साध्या=plain तपकिरी=brown वर्तुळाकडे=circle+at | V2 एकटक=stare पाहतात=stare+PART .
      clauses: 2=main
    story.4:
      say: O2 हे=this अप्रतिम=magnificent बिस्किट=cookie | S2 तुम्ही=you:तुम्ही | R2 बेकरीवाल्याला=baker+to | V2 पाठवावं=send+SUBJUNCTIVE | L2 असं=QUOTATIVE | E मला=i+DATIVE | V वाटतं=feel>want .
      clauses: 2=S
    story.5:
      say: S मिया=mia | V मान=nod डोलावते=nod+PART | L2 आणि=and | O3 तो=that डाग=mark | V3 पाडणाऱ्या=leave-behind:पाडणे+ATTRIBUTIVE | O2 कॉफीच्या=coffee+of कपाचे=cup+of | M2 मनातल्या_मनात=secretly:मनातल्या_मनात | V2 आभार=thank मानते=thank+PART .
      clauses: 2=main 3=in-O2
  questions:
    - लोगो कोणाला हवा आहे? | बेकरीवाल्याला. | डॉक्टरला. | केस कापणाऱ्याला.
    - तपकिरी वर्तुळ कशामुळे उमटलं? | कॉफीच्या कपामुळे. | मोडक्या पेनामुळे. | चॉकलेटच्या बिस्किटामुळे.

then-and-now:
  title: तेव्हा आणि आता
  patterns:
    past-habits:
      name: पूर्वीच्या सवयी सांगणे
      shape: S O V+आयचा
      notes: past-habit-with(करायचा) verb-agrees-gender
      forms:
        - मी → करायचो, करायचे
        - तो → करायचा
        - ती → करायची
        - आम्ही → करायचो
        - तुम्ही → करायचात
        - ते → करायचे
    start-stop-become:
      name: सुरू करणे, थांबवणे आणि होणे
      shape:
        - S V+आयला लागला
        - S+ने V+णं बंद केलं
        - S C होतो
      notes: start-stop-with(लागणे) action-as-noun-with(करणं) become-with(होणे)
      forms:
        - जाणे → जायला लागली
        - करणे → करणं बंद केलं
        - होणे → झाला
  sentences:
    past-habits.1:
      say: S मी=i | T रोज=every:रोज+day:रोज | O बासरी=flute | V वाजवायचे=play-music+PAST+HABITUAL@past-habit-with(वाजवायचे) .
      also: (S T O) V
      not: वाजवायचे > वाजवायचो @form-matches-speaker / वाजवायला / वाजवणे @past-habit-with(वाजवायचे)
    past-habits.2:
      say: S सिल्वा_काका=mr-silva | R जहाजांसाठी=ship+PLURAL+for | O इंजिनं=engine+PLURAL | V डिझाइन=design-verb करायचे=design-verb+PART+PAST+HABITUAL@past-habit-with(करायचे) .
      also: (S R O) V
    past-habits.3:
      say: S आपण=we:आपण | P धबधब्याजवळ=waterfall+near | V पोहायचो=swim+PAST+HABITUAL@past-habit-with(पोहायचो) .
      also: P S V
      not: पोहायचो > पोहायचास / पोहायची @verb-agrees / पोहायला @past-habit-with(पोहायचो)
    past-habits.4:
      say: S [ तुम्ही=you:तुम्ही ] | T [ पूर्वी=formerly ] | O पोस्टकार्डं=postcard+PLURAL | V जमवायचात=collect+PAST+HABITUAL@past-habit-with(जमवायचात) | X [ का=QUESTION ] ?
      also: (S T O) V X
    past-habits.5:
      say: S माझे=my आईवडील=parent | O दाराला=door+to | V कुलूप=lock लावायचे=lock+PART+PAST+HABITUAL@past-habit-with(लावायचे) | X नाहीत=not .
      also: O S V X
      not: लावायचे > लावायचा / लावायचो @verb-agrees / लावायला @past-habit-with(लावायचे)
    start-stop-become.1:
      say: S मिया=mia | P जिमला=gym+to | V जायला=go | Vb लागली=start:लागणे@start-stop-with(लागणे) [ आहे=AUXILIARY ] .
      also: P S V Vb
      not: जायला > जाते / जाणे / गेली @form-of-word(जाणे,जायला)
    start-stop-become.2:
      say: S तुमच्या=your:तुमचा मुलीचं=daughter+of रात्री=night+at खोकणं=cough+VERBAL_NOUN@action-as-noun-with(खोकणं) | V थांबलं=stop+PAST>stop-doing@start-stop-with(थांबणे) | X [ का=QUESTION ] ?
      also: रात्री तुमच्या मुलीचं खोकणं थांबलं का?
    start-stop-become.3:
      say: T पदवीनंतर=graduation+after | E नीनाला=nina+DATIVE | C संशोधक=researcher | V व्हायचं=become+want@become-with(होणे) आहे=AUXILIARY .
      also: E T C V
      not: व्हायचं > होते / होऊ / झाली @form-of-word(होणे,व्हायचं)
    start-stop-become.4:
      say: S मी=i | O दाढी=shave करणं=shave+PART+VERBAL_NOUN@action-as-noun-with(करणं) | V बंद=stop-doing केलं=stop-doing+PART+PAST , | L2 कारण=because | E2 [ मला=i+DATIVE ] | O2 दाढी=beard | V2 वाढवायची=grow:वाढवणे+want होती=AUXILIARY+PAST .
      also:
        - O S V , L2 E2 O2 V2
        - मी दाढी करणं बंद केलं, कारण दाढी मला वाढवायची होती.
      not: करणं > करतो / करत / करू @form-needed(VERBAL_NOUN)
    start-stop-become.5:
      say: S या=this प्रदेशातलं=region+in हवामान=climate | C [ जास्त=more ] कोरडं=dry | V होत=become+PROGRESSIVE@become-with(होणे) आहे=AUXILIARY .
    story.1:
      say: S सिल्वा_काका=mr-silva | P कारंजाजवळ=fountain+near | M आपल्या=own>his बायकोबरोबर=wife+with | V नाचायचे=dance+PAST+HABITUAL .
    story.2:
      say: S2 ती=she | V2 वारल्यानंतर=die:वारणे+after+CONVERB | S त्यांनी=he+HONORIFIC+ERGATIVE | O तिथे=there जाणं=go+VERBAL_NOUN | V बंद=stop-doing केलं=stop-doing+PART | L3 आणि=and | S3 ते=he+HONORIFIC | C3 एकाकी=lonely | V3 झाले=become+PAST .
      clauses: 3=main
    story.3:
      say: T एका=one रविवारी=sunday+on | S उमर=omar | O त्यांना=he+HONORIFIC+OBJECT | P तिथे=there | V नेतो=take-somewhere | L2 आणि=and | O2 तिचं=her आवडतं=favorite गाणं=song | V2 वाजवायला=play-music | V2b लागतो=start:लागणे .
      clauses: 2=main
    story.4:
      say: S उमरची=omar+of लहान=small मुलगी=daughter | O सिल्वा_काकांचे=mr-silva+of हात=hand | V पकडते=grab | L2 आणि=and | S2 ते=they | V2 नाचतात=dance .
      clauses: 2=main
    story.5:
      say: S माझी=my बायकोसुद्धा=wife+also | P माझ्या=my पायांवर=foot+on | V पाय=step-verb द्यायची=step-verb+PART+PAST+HABITUAL !
  questions:
    - सिल्वा काका आणि त्यांची बायको कुठे नाचायचे? | कारंजाजवळ. | पुलावर. | आपल्या बागेत.
    - आता सिल्वा काकांबरोबर कोण नाचतं? | उमरची मुलगी. | उमरची बायको. | उमरची आई.

the-news:
  title: बातम्या
  patterns:
    what-was-done:
      name: कशावर काय क्रिया झाली ते सांगणे
      shape:
        - S V+ला जातो
        - O+ला V+ण्यात आलं
      notes: passive-with(जाणे) passive-with(येणे)
      forms:
        - बांधणे → बांधलं जाईल, बांधलं गेलं
        - करणे → करण्यात आलं
    people-in-general:
      name: लोक साधारणपणे काय करतात ते सांगणे
      shape:
        - लोक O V+तात
        - O V नये
      notes: people-in-general-with(लोक) present-for-habit
      forms:
        - करणे → करतात
        - ठेवणे → ठेवू नये
  sentences:
    what-was-done.1:
      say: M वादळामुळे=storm+because-of@reason-with(मुळे) | S जुन्या=old पुलाचं=bridge+of नुकसान=damage>damage-verb | V झालं=happen:होणे+PAST>damage-verb .
      also:
        - S M V
        - जुन्या पुलाचं वादळामुळे नुकसान झालं.
    what-was-done.2:
      say: T काल=yesterday | P सीमेवर=border+at | O दोन=two माणसांना=man+PLURAL+OBJECT | V अटक=arrest करण्यात=arrest+PART | Vb आली=PASSIVE+PAST@passive-with(येणे) .
      also: (T P O) V Vb
      not: करण्यात > करणे / करतात / केली @form-of-word(करणे,करण्यात)
    what-was-done.3:
      say: S ग्रंथालय=library | T पुढच्या=next वर्षी=year+in | V पुन्हा=rebuild बांधलं=rebuild+PART | Vb जाईल=PASSIVE+FUTURE@passive-with(जाणे) .
      also:
        - T S V Vb
        - पुढच्या वर्षी पुन्हा ग्रंथालय बांधलं जाईल.
      not: बांधलं जाईल > बांधलं होईल @passive-with(जाणे) / बांधणे जाईल @form-needed(PARTICIPLE) / बांधला जाईल @word-agrees-with(बांधलं,ग्रंथालय)
    what-was-done.4:
      say: P [ एका=INDEFINITE ] गुहेत=cave+in | S [ एक=INDEFINITE ] दुर्मीळ=rare कोळी=spider | V आढळला=discover:आढळणे+PERFECT [ आहे=AUXILIARY ] .
      also: S P V
    what-was-done.5:
      say: O आम्हाला=we+OBJECT | M धोक्यांबद्दल=risk+PLURAL+about | V सावध=warn केलं=warn+PART | Vb गेलं=PASSIVE+PAST@passive-with(जाणे) | X नाही=not .
      also:
        - M O V Vb X
        - (O M) V X ~Vb
      not: गेलं > गेलो / गेला @word-never-changes(गेलं) / झालं @passive-with(जाणे)
    people-in-general.1:
      say: P भारतात=india+in | S [ लोक=people@people-in-general-with(लोक) ] | M खूप=many वेगवेगळे=different:वेगवेगळा मसाले=spice+PLURAL वापरून=use>with | V स्वयंपाक=cooking>cook करतात=do .
      also: (P S M) V
      not: करतात > करतो / करते / करणे @verb-agrees
    people-in-general.2:
      say: S लोक=people@people-in-general-with(लोक) | M प्रचंड=huge प्रमाणात=amount+in | O अन्न=food | V वाया=waste घालवतात=waste+PART .
      also: (S M O) V
      not: घालवतात > घालवतो / घालवते @verb-agrees / जातात @transitive-pair(जाणे,घालवणे)
    people-in-general.3:
      say: O प्रत्येक=every:प्रत्येक मथळ्यावर=headline+on | V विश्वास=believe ठेवू=believe+PART | Vb नये=should:नये+not@negation-with(नये) .
      not: नये > नाही / न / नव्हे @negation-with(नये)
      notes: left-unsaid
    people-in-general.4:
      say: P इथे=here | S [ लोक=people@people-in-general-with(लोक) ] | T साधारणपणे=normally | O लग्न=wedding | M कसं=how | V साजरं=celebrate करतात=celebrate+PART ?
      also:
        - (P S T O) M V
        - (P S T) M O V
        - इथे लोक साधारणपणे लग्न साजरं कसं करतात?
    people-in-general.5:
      say: P किनाऱ्यावरच्या=coastal गावांमध्ये=village+PLURAL+in | S [ लोक=people@people-in-general-with(लोक) ] | T सामान्यतः=generally | M जास्त=more | O मासे=fish+PLURAL | V खातात=eat .
      also: (P S T) (M O) V
    story.1:
      say: O लिओचे=leo+of अर्थव्यवस्थेवरचे=economy+on गंभीर=serious लेख=article | S लोक=people | T क्वचितच=rarely | V वाचतात=read .
    story.2:
      say: T एके_दिवशी=one-day | S तो=he | O2 एका=INDEFINITE पोपटाला=parrot+OBJECT | V2 वाचवण्यासाठी=rescue+for | P झाडावर=tree+on | V चढतो=climb | L3 आणि=and | E3 त्याला=he+DATIVE | V3 उतरता=descend | V3b येत=can:येणे | X3 नाही=not .
      clauses: 3=main
    story.3:
      say: S पोपट=parrot | P घरी=home+to | V उडून=fly जातो=go , | L2 पण=but | O2 लिओला=leo+OBJECT | E2 अग्निशमन_जवानांकडून=firefighter+by | V2 वाचवलं=rescue | V2b जातं=PASSIVE .
      clauses: 2=main
    story.4:
      say: T दुसऱ्या=second>next दिवशी=day+on सकाळी=morning+in | S त्याचा=his फोटो=photo | P प्रत्येक=every:प्रत्येक वर्तमानपत्रात=newspaper+in | V छापला=print | Vb जातो=PASSIVE .
    story.5:
      say: T दहा=ten वर्षांनंतर=year+after | Tb अखेर=finally | S मी=i | C सेलिब्रिटी=celebrity | V झालो=become+PAST>be !
  questions:
    - लिओचे लेख कशाबद्दल असतात? | अर्थव्यवस्थेबद्दल. | जंगली प्राण्यांबद्दल. | प्रसिद्ध लोकांबद्दल.
    - पोपटाचं काय होतं? | तो घरी उडून जातो. | जवान त्याला पकडतात. | तो झाडावरच राहतो.

guessing:
  title: अंदाज
  patterns:
    what-may-be:
      name: शक्यता सांगणे
      shape:
        - S कदाचित … V+ईल
        - S V शकतो
      notes: possibility-with(कदाचित) possibility-with(शकणे)
      forms:
        - आहे → कदाचित असेल
        - आहेत → असू शकतात
    must-or-seems:
      name: खात्रीचा अंदाज आणि भास
      shape:
        - S C असणार
        - S C असला पाहिजे
        - S C दिसतो
      notes: deduction-with(असणार) deduction-with(पाहिजे) seeming-with(दिसणे) seeming-with(वाटणे)
      forms: आहे → असणार, असला पाहिजे
  sentences:
    what-may-be.1:
      say: S किल्ल्या=key+PLURAL | X [ कदाचित=perhaps>may@possibility-with(कदाचित) ] | P तुझ्या=your सॅकमध्ये=backpack+in | V असतील=be+PRESUMPTIVE .
      also:
        - (S X P) V
        - S P V X
      not: असतील > असेल / असशील / असणे @verb-agrees
    what-may-be.2:
      say: E तुम्हाला=you:तुम्ही+DATIVE | S सौम्य=mild संसर्ग=infection | V असू=be>have | Vb शकतो=may@possibility-with(शकणे) .
      not: असू > आहे / असतो / असणे @form-of-word(असणे,असू)
    what-may-be.3:
      say: T आज_रात्री=tonight | S हिमवादळ=snowstorm | V येऊ=come>exist | Vb शकतं=may@possibility-with(शकणे) .
      also: S T V Vb
      not: येऊ > येईल / येतं / येणे @form-of-word(येणे,येऊ)
    what-may-be.4:
      say: O ते=that+PLURAL मशरूम=mushroom | V खाऊ=eat | X नका=not:नको+IMPERATIVE , | L2 [ कारण=because ] | S2 [ ते=they ] | C2 विषारी=poisonous | V2 असू=be | V2b शकतात=may@possibility-with(शकणे) .
      also: O X V , L2 S2 C2 V2 V2b
    what-may-be.5:
      say: S आपण=we:आपण | Xb कदाचित=perhaps>may@possibility-with(कदाचित) | T सूर्यास्ताआधी=sunset+before | P बंदरात=harbor+to | V पोहोचणार=reach+FUTURE | X नाही=not .
      also: (S Xb T P) (V X)
    must-or-seems.1:
      say: E तुम्हाला=you:तुम्ही+DATIVE | M [ तुमच्या=your:तुमचा ] मुलीचा=daughter+of | S खूप=very अभिमान=proud | V [ वाटत=feel ] असणार=be+must-deduction@deduction-with(असणार) .
      also: M E S V
      not: असणार > असणे / असाल / असू @deduction-with(असणार)
    must-or-seems.2:
      say: S नोवाक_मॅडम=ms-novak | M माझ्या=my प्रगतीवर=progress+on | C समाधानी=satisfied | V दिसतात=seem:दिसणे@seeming-with(दिसणे) .
      also: M S C V
      not: दिसतात > पाहतात @word-for-this-sense(दिसणे,पाहणे) / दिसतो / दिसणे @verb-agrees
    must-or-seems.3:
      say: P या=this हिशोबात=calculation+in | S [ काहीतरी=something ] चूक=mistake | V असली=exist | Vb पाहिजे=must-deduction:पाहिजे@deduction-with(पाहिजे) .
      also: S P V Vb
      not: असली > आहे / असू @form-of-word(असणे,असली) / असला @word-agrees-with(असली,चूक)
    must-or-seems.4:
      say: S या=this हॉटेलमधल्या=hotel+in किमती=price+PLURAL | C वाजवी=reasonable | V वाटतात=seem@seeming-with(वाटणे) .
    must-or-seems.5:
      say: S हे=this ब्रेसलेट=bracelet | C खूप=very स्वस्त=cheap | V आहे=be , | L2 [ म्हणजे=so:म्हणजे ] | S2 [ ते=it ] | C2 नकली=fake | V2 असणार=be+must-deduction@deduction-with(असणार) .
      clauses: 2=main
    story.1:
      say: S सारा=sara | P घरी=home+to | V येते=come | L2 आणि=and | E2 तिला=she+DATIVE | P2 टेबलावर=table+on | S2 एक=INDEFINITE विचित्र=strange काळी=black वस्तू=object | V2 दिसते=see:दिसणे>find .
      clauses: 2=main
    story.2:
      say: E तिला=she+DATIVE | V वाटतं=think | L2 की=that-clause | S2 हा=this>it | X2 कदाचित=perhaps>may | C2 उमरच्या=omar+of ज्वालामुखीवरच्या=volcano+on धड्यासाठीचा=lesson+for दगड=rock | V2 असेल=be+PRESUMPTIVE .
      clauses: 2=S
    story.3:
      say: S हा=this | C दहा_लाख=million वर्षं=year+PLURAL जुना=old | V असणार=be+must-deduction !
    story.4:
      say: S उमर=omar | C ओशाळलेला=embarrassed | V दिसतो=seem:दिसणे | L2 आणि=and | M2 हळूच=quietly | P2 त्यावर=it+on | O2 मेणबत्ती=candle | V2 ठेवतो=put .
      clauses: 2=main
    story.5:
      say: S सारा=sara | O त्याचं=his>he | V चुंबन=kiss घेते=kiss+PART | L2 आणि=and | M2 धाडसाने=bravely | O2 आपल्या=own>her वाढदिवसाच्या=birthday+of केकचा=cake+of तुकडा=piece | V2 खाते=eat .
      clauses: 2=main
  questions:
    - ती वस्तू काय असेल असं साराला वाटतं? | दगड. | टोपी. | खेळणं.
    - ती वस्तू खरं तर काय असते? | केक. | दिवा. | ब्रेड.

obstacles:
  title: अडथळे
  patterns:
    too-or-enough:
      name: फारच जास्त किंवा पुरेसे
      shape:
        - S M+साठी फारच C आहे
        - S V+ण्याइतका C आहे
      notes: too-much-with(फारच) enough-with(इतका)
      forms:
        - कापणे → कापण्याइतका, कापण्याइतकी
        - फार → फारच
    against-expectation:
      name: तरीही खरी असलेली गोष्ट
      shape: जरी S V+ला , तरी S V
      notes: although-with(तरी) fixed-pair(जरी,तरी)
      forms:
        - आहे → असला तरी, असली तरी
        - भांडतात → भांडत असले तरी
  sentences:
    too-or-enough.1:
      say: S हा=this रस्ता=street | M बससाठी=bus+for | C फारच=too@too-much-with(फारच) अरुंद=narrow | V आहे=be .
      also: M S C V
      not: फारच > अनेक / पेक्षा / फारचा @too-much-with(फारच)
    too-or-enough.2:
      say: S सुरी=knife | M अननस=pineapple कापण्याइतकी=cut+enough:इतका@enough-with(इतकी) | C धारदार=sharp | V नाही=be+not .
      also: M S C V
      not: कापण्याइतकी > कापण्याइतका @word-agrees-with(इतकी,सुरी) / कापणेइतकी / कापतेइतकी @form-of-word(कापणे,कापण्याइतकी)
    too-or-enough.3:
      say: E माझ्याकडे=i+at | M बुद्धिबळ=chess खेळण्यासाठी=play+for | S पुरेसा=enough@enough-with(पुरेसा) संयम=patience | V नाही=be+not>have+not .
      also: M (E S) V
      not: पुरेसा > पुरेशी / पुरेसे / पुरेशा @adjective-agrees
    too-or-enough.4:
      say: P महासागरात=ocean+in | S फारच=too@too-much-with(फारच) [ जास्त=more>much ] प्लास्टिक=plastic | V आहे=exist .
      also:
        - S P V
        - महासागरात प्लास्टिक फारच जास्त आहे.
    too-or-enough.5:
      say: S तुमचा=your:तुमचा मुलगा=son | M एकट्याने=alone प्रवास=travel करण्याइतका=travel+PART+enough:इतका@enough-with(इतका) | C मोठा=big>old | V आहे=be | X [ का=QUESTION ] ?
      also: M S C V X
    against-expectation.1:
      say: L2 [ जरी=although ] | S2 वाट=path | C2 चढणीची=steep | V2 होती=be+PAST , | L तरी=nevertheless:तरी@although-with(तरी) | S आम्ही=we | P माथ्यावर=top+on | V पोहोचलो=reach+PAST .
      also:
        - (L2 S2) C2 V2 , L (S P) V
        - S2 C2 L2 V2 , L (S P) V
        - S P V , (L2 S2) C2 V2 L
      not: तरी > तर / म्हणून / तेव्हा @fixed-pair(जरी,तरी)
    against-expectation.2:
      say: L2 [ जरी=although ] | S2 ती=she | C2 प्रतिभावान=talented | V2 असली=be , | L तरी=nevertheless:तरी@although-with(तरी) | E तिच्यात=she+in | S फारसा=much:फारसा आत्मविश्वास=confidence | V नाही=be+not>have+not .
      also:
        - S2 (L2 C2) V2 , L E S V
        - E S V , (L2 S2) C2 V2 L
        - L2 C2 V2 , L E S V ~S2
      not: असली > असणे / असत @form-of-word(असणे,असली) / असला @verb-agrees-gender
    against-expectation.3:
      say: L2 [ जरी=although ] | S2 माझा=my पेशा=profession | T2 बऱ्याचदा=often | C2 तणावपूर्ण=stressful | V2 असला=be , | L तरी=nevertheless:तरी@although-with(तरी) | E मला=i+DATIVE | S [ तो=it ] | V [ खूप=very>love ] आवडतो=like>love .
      also:
        - (L2 S2 T2) C2 V2 , L (E S) V
        - जरी तो बऱ्याचदा तणावपूर्ण असला, तरी मला माझा पेशा खूप आवडतो.
        - S2 T2 C2 L2 V2 , L (E S) V
        - (L2 S) T2 C2 V2 , L (E S2) V
        - (E S2) V , (L2 S) T2 C2 V2 L
    against-expectation.4:
      say: L2 [ जरी=although ] | S2 ते=they | T2 बऱ्याचदा=often | V2 भांडत=argue असले=AUXILIARY , | L तरी=nevertheless:तरी@although-with(तरी) | O एकमेकांचा=each-other+of | V आदर=respect-verb करतात=respect-verb+PART .
      also:
        - (L2 S2 T2) V2 , L O V
        - L2 T2 V2 , L S2 O V
        - S2 O V , L2 T2 V2 L
      not: तरी > तर / कारण / की @fixed-pair(जरी,तरी)
    against-expectation.5:
      say: S2 मी=i | O2 हेल्मेट=helmet | V2 घातलं=wear होतं=AUXILIARY+PAST , | L तरीही=nevertheless>although@although-with(तरीही) | S त्याने=he+ERGATIVE | O मला=i+OBJECT | V ओळखलं=recognize+PAST .
      also:
        - S2 O2 V2 , L O S V
        - S O V , S2 O2 V2 L
        - O2 V2 , L (S O) V ~S2
    story.1:
      say: S टॉमचं=tom+of रेस्टॉरंट=restaurant | M नीनाच्या=nina+of वाढदिवसाच्या=birthday+of पार्टीसाठी=party+for | C फारच=too लहान=small | V आहे=be .
    story.2:
      say: E2 त्याच्याकडे=he+at | R2 सगळ्यांसाठी=everyone:सगळे+for | S2 पुरेसं=enough अन्न=food | V2 असलं=be>have , | L तरी=nevertheless:तरी>although | S खुर्च्या=chair+PLURAL | C फक्त=only बारा=twelve | V आहेत=be>have .
    story.3:
      say: E2 सिल्वा_काकांना=mr-silva+DATIVE | S2 मोठ्या_आवाजातलं=loud संगीत=music | V2 अजिबात=anything-but:अजिबात आवडत=like>hate नसलं=AUXILIARY+not , | L तरी=nevertheless:तरी>although | S ते=he+HONORIFIC | M उदारपणे=generously | O आपली=own>his बाग=garden | V देऊ=offer करतात=offer+PART .
    story.4:
      say: T मध्यरात्री=midnight+at | S विद्यार्थी=student | M नाचता=dance न=not:न येण्याइतके=can:येणे+too:इतका | V थकतात=tired:थकणे | L2 आणि=and | S2 संगीत=music | V2 थांबतं=stop .
      clauses: 2=main
    story.5:
      say: O फक्त=only आणखी=more:आणखी एक=one गाणं=song | V लावा=put:लावणे+IMPERATIVE | X ना=SOFTENER>please , | L2 आणि=and | M2@fragment-alone जरा=a-little:जरा मोठ्याने=loudly !
      clauses: 2=main
  questions:
    - टॉमकडे काय पुरेसं नाही? | खुर्च्या. | अन्न. | ताटल्या.
    - मध्यरात्री आणखी संगीत कोणाला हवं असतं? | सिल्वा काकांना. | नीनाला. | विद्यार्थ्यांना.
