emphasis:
  title: भर देणे
  patterns:
    singling-out:
      name: नेमक्या व्यक्तीवर किंवा वस्तूवर भर
      shape:
        - S+च O V
        - O S+च V
      notes: single-out-with(च) focus-before-verb
      forms:
        - नीनाला → नीनालाच
        - तुम्ही → तुम्हीच
        - टोकियोमध्ये → टोकियोमध्येच
    leading-up:
      name: मुख्य मुद्द्याकडे नेणे
      shape:
        - … V , ते म्हणजे C
        - … V ती C
      notes: lead-up-with(म्हणजे) focus-last
  sentences:
    singling-out.1:
      say: P जुन्या=old पुलाजवळ=bridge+near | S जीवाश्म=fossil | E@focus-before-verb नीनालाच=nina+DATIVE+EMPHASIS@single-out-with(च) | V सापडला=find+PAST [ होता=AUXILIARY+PAST ] .
      also: (P S E) V
      not: नीनालाच > नीनाच / नीनानेच @experiencer-case(DATIVE) / नीनाचला @word-before-word(ला,च)
    singling-out.2:
      say: M साधेपणामुळेच=simplicity+because-of+EMPHASIS@single-out-with(च) | S हे=this डिझाइन=design | C इतकं=so-degree सुंदर=beautiful | V दिसतं=look-seem .
      also: S M C V
      not: साधेपणामुळेच > साधेपणाचमुळेच @word-before-word(मुळे,च) / साधेपणाच / साधेपणालाच @reason-with(मुळे)
    singling-out.3:
      say: E2 मला=i+DATIVE | O2 स्टुडिओ=studio | V2 बंद=close करायचा=close+PART+want होता=AUXILIARY+PAST , | L तेव्हा=then:तेव्हा>when-link | S तुम्हीच=you:तुम्ही+EMPHASIS@single-out-with(च) | R [ मला=i+DATIVE ] | V धीर=reassure दिला=reassure+PART+PAST .
      also:
        - (E2 O2) V2 , L (S R) V
        - S R V , E2 O2 V2 L
    singling-out.4:
      say: S आपण=we:आपण | T पहिल्यांदा=first-time | O [ एका=INDEFINITE ] मोठ्या=large प्रकल्पावर=project+on | P टोकियोमध्येच=tokyo+in+EMPHASIS@single-out-with(च) | M एकत्र=together>collaborate | V काम=work>collaborate केलं=work+PART+PAST .
      also:
        - (S T O P) M V
        - (S T P) M O V
    singling-out.5:
      say: M त्याच्या=his टीकेमुळे=criticism+because-of नाही=not , | Mb [ तर=but-rather ] उपरोधामुळेच=sarcasm+because-of+EMPHASIS@single-out-with(च) | S [ त्याचे=his ] सहकारी=colleague | V दुखावले=offend जातात=PASSIVE .
      also:
        - S M , Mb V
        - त्याचे सहकारी त्याच्या उपरोधामुळेच दुखावले जातात, टीकेमुळे नाही.
        - त्याच्या उपरोधामुळेच त्याचे सहकारी दुखावले जातात, टीकेमुळे नाही.
        - टीकेमुळे नाही, तर त्याच्या उपरोधामुळेच त्याचे सहकारी दुखावले जातात.
        - त्याचे सहकारी टीकेमुळे नाही, तर त्याच्या उपरोधामुळेच दुखावले जातात.
      not: उपरोधामुळेच > उपरोधमुळेच @postposition-takes-case(मुळे,OBLIQUE) / उपरोधच / उपरोधालाच @reason-with(मुळे)
    leading-up.1:
      say: E मला=i+DATIVE | V हवी=need आहे=AUXILIARY | X ती=that@lead-up-with(ती) | S@focus-last [ एक=INDEFINITE ] प्रशस्त=spacious , हवेशीर=ventilation:हवेशीर खोली=room .
      also:
        - मला हवी आहे ती एक हवेशीर, प्रशस्त खोली.
        - E S V ~X
        - मला एक हवेशीर, प्रशस्त खोली हवी आहे.
      not: ती > तो / ते / त्या @word-agrees-with(ती,खोली)
    leading-up.2:
      say: S2 नीनाची=nina+of जी=RELATIVE गोष्ट=thing | E2 आम्हाला=we+DATIVE | M2 सर्वात=most [ जास्त=more ] | V2 भावते=admire:भावणे , | S ती=that | V म्हणजे=mean:म्हणजे>be@lead-up-with(म्हणजे) | C@focus-last कठीण=difficult काळातला=times-period+in तिचा=her कणखरपणा=resilience .
      clauses: 2=in-S
      also:
        - E2 S2 M2 V2 , S V C
        - नीनाची जी गोष्ट आम्हाला सर्वात जास्त भावते, ती म्हणजे तिचा कठीण काळातला कणखरपणा.
        - आम्हाला नीनाची जी गोष्ट सर्वात जास्त भावते, ती म्हणजे तिचा कठीण काळातला कणखरपणा.
      not: म्हणजे > म्हणून / म्हणते / म्हणणे @lead-up-with(म्हणजे)
    leading-up.3:
      say: E संशोधकांना=researcher+PLURAL+DATIVE | V काळजी=worry>worry-someone वाटते=feel | X ती=that@lead-up-with(ती) | O@focus-last आपल्या=our:आपला नद्यांमधल्या=river+PLURAL+in जैवविविधतेच्या=biodiversity+of ऱ्हासाची=loss:ऱ्हास+of .
      also: (E O) V ~X
    leading-up.4:
      say: T कंटाळवाण्या=tedious बैठकीनंतर=meeting+after | E मला=i+DATIVE | V हवा=want असतो=AUXILIARY+HABITUAL | X तो=that@lead-up-with(तो) | S@focus-last फक्त=only>all [ एक=INDEFINITE ] तजेला_देणारा=refreshing फेरफटका=walk-noun .
      also:
        - E T V X S
        - (T E) S V ~X
      not: तो > ती / ते / त्या @word-agrees-with(तो,फेरफटका)
    leading-up.5:
      say: S2 तुम्ही=you:तुम्ही | T2 सर्वात_आधी=first-adv | O2 [ जे=RELATIVE>what ] | V2 करायला=do | V2b हवं=should , | S ते=that | V म्हणजे=mean:म्हणजे>be@lead-up-with(म्हणजे) | C@focus-last स्वयंपाकघरातल्या=kitchen+in प्रत्येक=every:प्रत्येक उपकरणाचा=appliance+of प्लग=unplug काढणं=unplug+PART+VERBAL_NOUN .
      clauses: 2=in-S
      also: (S2 T2 O2) V2 V2b , S V C
    story.1:
      say: T रोज=every:रोज सकाळी=morning+in | E सिल्वा_काकांना=mr-silva+DATIVE | V आढळायचं=discover:आढळणे+HABITUAL | L2 की=that-clause | P2 बागेतून=garden+from | S2 आणखी=more:आणखी>other एक=one रोपटं=seedling | V2 नाहीसं=disappear झालं=disappear+PART आहे=AUXILIARY .
      clauses: 2=S
    story.2:
      say: E मला=i+DATIVE | V खात्री=certain:खात्री आहे=be | L2 की=that-clause | S2 तुमचाच=your:तुमचा+EMPHASIS कुत्रा=dog | O2 माझ्या=my भाज्यांची=vegetable+PLURAL+of | V2 नासधूस=destroy करत=destroy+PART आहे=AUXILIARY .
      clauses: 2=O
    story.3:
      say: S टॉम=tom | M2 त्यांच्याबरोबर=he+HONORIFIC+with | M2b बागेवर=garden+on पहारा=watch:पहारा_देणे देत=watch:पहारा_देणे+PART | O2 एक=one गार=chilly रात्र=night | V2 घालवायला=spend-time | M नाखुशीने=reluctantly | V तयार=agree-consent झाला=agree-consent+PART+PAST .
      clauses: 2=O
    story.4:
      say: T मध्यरात्री=midnight+at | E त्यांना=they+DATIVE | V दिसली=see:दिसणे+PAST | X ती=that | P2 लेट्यूसकडे=lettuce+toward | V2 कूच=march-verb करणारी=march-verb+PART+ATTRIBUTIVE | S@focus-last गोगलगायींची=snail+PLURAL+of फौज=army .
      clauses: 2=in-S
    story.5:
      say: T दुसऱ्या=second>next दिवशी=day+on | E कुत्र्याला=dog+DATIVE | S औपचारिक=formal माफीनामा=apology आणि=and एक=INDEFINITE भलंमोठं=enormous हाड=bone | V मिळालं=receive+PAST .
  questions:
    - भाज्यांची नासधूस कोण करत होतं? | गोगलगायी. | कबुतरं. | टॉमचा कुत्रा.
    - माफीनाम्याबरोबर कुत्र्याला आणखी काय मिळालं? | हाड. | चेंडू. | ब्लँकेट.

whatever-happens:
  title: काहीही झाले तरी
  patterns:
    no-matter-how:
      name: प्रमाणाने फरक पडत नाही हे सांगणे
      shape: S कितीही C असला तरी S V
      notes: no-matter-with(कितीही) fixed-pair(कितीही,तरी)
      forms:
        - किती → कितीही
        - करणे → कितीही केलं तरी
    covering-every-case:
      name: प्रत्येक शक्यता सामावून घेणे
      shape:
        - काहीही V+लं तरी S V
        - V+ओ वा न V+ओ , S V
      notes: no-matter-with(काहीही) whether-or-not-with(वा)
      forms:
        - काय → काहीही
        - कुठे → कुठेही
        - कोणता → कोणताही
        - आवडणे → आवडो वा न आवडो
  sentences:
    no-matter-how.1:
      say: S2 सारा=sara | C2 कितीही=how-much+no-matter@no-matter-with(कितीही) थकलेली=tired | V2 असली=be | L तरी=nevertheless:तरी | S [ ती=she ] | M रुग्णांशी=patient+PLURAL+with | T नेहमी=always | Mb समंजसपणे=tactful+ADVERBIAL | V वागते=act>be .
      also:
        - S2 C2 V2 L (S M T) Mb V
        - C2 V2 L S2 (M T) Mb V ~S
        - S2 C2 V2 L S T Mb M V
      not: कितीही > काहीही / कोणीही / जितकी @no-matter-with(कितीही)
    no-matter-how.2:
      say: S2 [ तू=you ] | O2 [ माझी=my>i ] | M2 कितीही=how-much+no-matter@no-matter-with(कितीही) | V2 खुशामत=flatter केलीस=flatter+PART+PAST | L तरी=nevertheless:तरी | S मी=i | R तुला=you+DATIVE | O [ माझी=my ] गाडी=car | V देणार=give+FUTURE>lend | X नाही=not .
      also: (S2 O2 M2) V2 L (S R O) (V X)
      not: तरी > तर / म्हणून / की @fixed-pair(कितीही,तरी)
    no-matter-how.3:
      say: S2 [ आम्ही=we ] | O2 बाल्कनी=balcony | T2 कितीही=how-many+no-matter@no-matter-with(कितीही) वेळा=time-occasion>often | V2 साफ=clean-verb केली=clean-verb+PART+PAST | L तरी=nevertheless:तरी | S कबुतरं=pigeon+PLURAL | T [ नेहमी=always ] | V परत=return येतात=return+PART .
      also: (S2 O2 T2) V2 L (S T) V
      not: केली > करणे / करत / करू @verb-form-before(तरी,PAST)
    no-matter-how.4:
      say: S2 अफवा=rumor | C2 कितीही=how-much+no-matter@no-matter-with(कितीही) पटण्यासारखी=plausible | V2 वाटली=sound-verb+PAST | L तरी=nevertheless:तरी | S पत्रकाराने=journalist+ERGATIVE | O [ ती=it ] | V तपासलीच=check+EMPHASIS | Vb पाहिजे=must:पाहिजे .
      also:
        - S2 C2 V2 L O S V Vb
        - C2 V2 L S O S2 V Vb
        - S S2 C2 V2 L O V Vb
        - S S2 V Vb , O C2 V2 L
    no-matter-how.5:
      say: S2 काम=task | C2 कितीही=how-much+no-matter@no-matter-with(कितीही) बिकट=daunting | V2 वाटलं=seem+PAST | L तरी=nevertheless:तरी | S या=this+PLURAL स्त्रिया=woman:स्त्री+PLURAL | O [ ते=it ] | V पूर्ण=finish:पूर्ण_करणे करतील=finish:पूर्ण_करणे+PART+FUTURE .
      also:
        - S2 C2 V2 L O S V
        - O S2 C2 V2 L S V
        - S S2 C2 V2 L O V
        - C2 V2 L (S O-S2) V
    covering-every-case.1:
      say: P2 कामावर=work-noun+at | S2 काहीही=whatever@no-matter-with(काहीही) | V2 झालं=happen:होणे+PAST | L तरी=nevertheless:तरी | S [ तू=you ] | R माझ्याजवळ=i+near | T नेहमी=always | V मन_मोकळं=confide करू=confide+PART | Vb शकतेस=can .
      also: (P2 S2) V2 L (S R T) V Vb
      not: तरी > तर / म्हणून / की @fixed-pair(काहीही,तरी)
    covering-every-case.2:
      say: S2 ज्याने=RELATIVE+ERGATIVE>whoever@relative-correlative(ज्याने,त्याला) [ कोणी=anyone>whoever ] | O2 ही=this कल्पक=ingenious यंत्रणा=mechanism | V2 डिझाइन=design-verb केली=design-verb+PART+PAST , | E त्याला=he+DATIVE | M घड्याळांबद्दल=clock+PLURAL+about | S खूप=much [ काही=something:काही ] | V माहीत=know होतं=know+PART+PAST .
      clauses: 2=in-E
      also: (S2 O2) V2 , (E M) S V
      not: ज्याने > जो / ज्याला / ज्याचा @ergative-doer
    covering-every-case.3:
      say: S2 काम=work-noun>result | V2 आवडो=like+OPTATIVE वा=or:वा>whether@whether-or-not-with(वा) न=not:न आवडो=like+OPTATIVE , | E आपल्याला=we:आपण+DATIVE | O बिल=invoice | V भरावंच=pay+NECESSITATIVE+EMPHASIS | Vb लागेल=must+FUTURE .
      also:
        - S2 V2 , O E V Vb
        - (E S2) V2 , O V Vb
        - E O V Vb , S2 V2
        - E O S2 V2 V Vb
    covering-every-case.4:
      say: S2 मिया=mia | P2 कुठेही=wherever@no-matter-with(कुठेही) | V2 गेली=go+PAST | L तरी=nevertheless:तरी | O स्केचबुक=sketchbook आणि=and काही=a-few पेन्सिली=pencil+PLURAL | M [ बरोबर=with ] | V नेते=take-somewhere>take .
      also:
        - (S2 P2 V2 L / P2 V2 L S2) (O M) V
        - मिया कुठेही गेली तरी काही पेन्सिली आणि स्केचबुक बरोबर नेते.
        - मिया कुठेही गेली तरी बरोबर काही पेन्सिली आणि स्केचबुक नेते.
      not: कुठेही > कोणीही / काहीही / कोणताही @no-matter-with(कुठेही)
    covering-every-case.5:
      say: S2 [ तुम्ही=you:तुम्ही ] | O2 कोणताही=whichever@no-matter-with(कोणताही) प्रवासमार्ग=itinerary | V2 निवडला=choose+PAST | L तरी=nevertheless:तरी | O दोन=two रात्री=night+PLURAL | P द्वीपकल्पावर=peninsula+on | V घालवाल=spend-time+FUTURE .
      also:
        - S2 O2 V2 L P O V
        - O2 V2 L (S2 O P) V
    story.1:
      say: S उमरने=omar+ERGATIVE | R मुलीला=daughter+to | V वचन=promise दिलं=promise+PART+PAST | L2 की=that-clause | S3 काहीही=whatever | V3 झालं=happen:होणे | L3 तरी=nevertheless:तरी | S2 तो=he | P2 तिच्या=her पार्टीत=party+in | O2 गिटार=guitar | V2 वाजवेल=play-music+FUTURE .
      clauses: 2=O 3=under-2
    story.2:
      say: T त्या=that दिवशी=day+on | M2 कितीही=how-much+no-matter | V2 शोधलं=search+PAST | L2 तरी=nevertheless:तरी | E त्याला=he+DATIVE | S गिटार=guitar | V सापडली=find+PAST | X नाही=not .
    story.3:
      say: E2 तुझ्याकडे=you+at | S2 वाद्य=instrument | V2 असो=be+OPTATIVE>have वा=or:वा>whether नसो=be+not+OPTATIVE , | S दहा=ten मुलं=child+PLURAL | O मैफलीची=concert+of | V वाट=wait>expect पाहत=wait+PART आहेत=AUXILIARY .
    story.4:
      say: S त्याने=he+ERGATIVE | O पातेली=pot+PLURAL आणि=and लाकडी=wooden चमचे=spoon+PLURAL | V वाटले=hand-out+PAST | L2 आणि=and | E2 त्या=that उत्स्फूर्त=spontaneous मैफलीला=concert+DATIVE | S2 अभूतपूर्व=phenomenal यश=success | V2 मिळालं=get+PAST>be .
      clauses: 2=main
    story.5:
      say: P2 तुझ्या=your पातेल्यांतून=pot+PLURAL+from | T2 आजवर=ever:आजवर | V2 बाहेर=out आलेली=come+ATTRIBUTIVE | C सर्वात=most चांगली=good गोष्ट=thing | S@focus-before-verb हीच=this+EMPHASIS>that | V आहे=be .
      clauses: 2=in-C
  questions:
    - उमरची अडचण काय होती? | त्याची गिटार हरवली होती. | त्याच्या हाताला लागलं होतं. | तो गाणी विसरला होता.
    - मुलांनी पातेल्यांचं काय केलं? | ती वाजवली. | त्यांत सूप शिजवलं. | त्यांचा मनोरा रचला.

hindsight:
  title: मागे वळून पाहताना
  patterns:
    another-present:
      name: भूतकाळ वेगळा असता तर आज काय असते
      shape: S V+ला असता , तर आज S C असता
      notes: mixed-condition unreal-past-with(असता)
      forms:
        - केलं → केलं असतं
        - आहे → असता
        - नाही → नसता
    deducing-the-past:
      name: काय घडले असावे याचा अंदाज
      shape:
        - S V+ला असणार
        - S V+ला असावा
        - S V+ला असणं शक्य नाही
      notes: past-deduction-with(असणार) past-deduction-with(असावा)
      forms: खाल्ला → खाल्ला असणार, खाल्ला असावा, खाल्ला असेल
  sentences:
    another-present.1:
      say: S2 मी=i | T2 काल_रात्री=last-night | O2 फोन=phone | V2 चार्ज=charge-battery केला=charge-battery+PART असता=AUXILIARY+CONDITIONAL@mixed-condition , | L तर=then:तर>if | T आता=now | S आपण=we:आपण | V रस्ता=way-route चुकलो=miss>lost नसतो=be+CONDITIONAL+not .
      also: (S2 T2 O2) V2 , L (T S) V
      not: असता > आहे / असेल / होता @unreal-past-with(असता)
    another-present.2:
      say: S2 [ तू=you ] | O2 चांगले=good बूट=shoe | V2 घातले=wear असतेस=AUXILIARY+CONDITIONAL@mixed-condition , | L तर=then:तर>if | T आता=now | E [ तुला=you+DATIVE ] | S फोड=blister | V आले=come>have नसते=AUXILIARY+CONDITIONAL+not .
      also: (S2 O2) V2 , L (T E) S V
      not: नसते > नाहीत / नव्हते / नसतील @unreal-result-with(नसते)
    another-present.3:
      say: S2 त्याने=he+ERGATIVE | O2 [ आपली=own>his ] उमेदवारी=apprenticeship | V2 पूर्ण=finish:पूर्ण_करणे केली=finish:पूर्ण_करणे+PART असती=AUXILIARY+CONDITIONAL , | L तर=then:तर>if | T आज=today | S [ तो=he ] | C सुतार=carpenter | V असता=be+CONDITIONAL@mixed-condition .
      also:
        - (S2 O2) V2 , L (T S) C V
        - O2 V2 , L (T S) C V ~S2
      not: असता > आहे / असेल / असतो @unreal-result-with(असता)
    another-present.4:
      say: S2 त्यांनी=they+ERGATIVE | O2 [ आपली=own>their ] वडिलोपार्जित_संपत्ती=inheritance | V2 उधळली=squander नसती=AUXILIARY+CONDITIONAL+not , | L तर=then:तर>if | S फळबाग=orchard | T अजूनही=still | C त्यांचीच=their+EMPHASIS>own-verb | V असती=be+CONDITIONAL>own-verb@mixed-condition .
      also: (S2 O2) V2 , L (S T) C V
    another-present.5:
      say: S2 [ तिच्या=her ] आईवडिलांनी=parent+ERGATIVE | M2 इतका=so-degree | V2 त्याग=sacrifice-verb केला=sacrifice-verb+PART नसता=AUXILIARY+CONDITIONAL+not , | L तर=then:तर>if | S सारा=sara | T आज=today | C डॉक्टर=doctor | V असती=be+CONDITIONAL@mixed-condition | X [ का=QUESTION ] ?
      also:
        - S2 M2 V2 , L T S C V X
        - (S T) C V X , S2 M2 V2 L
    deducing-the-past.1:
      say: S कोणीतरी=someone | O केक=cake | V खाल्ला=eat | Vb असणार=must-deduction@past-deduction-with(असणार) , | L2 कारण=because | P2 सगळीकडे=everywhere | S2 चुरा=crumb | V2 [ पडलेला=lie ] आहे=exist .
      also: (S O) V Vb , L2 (P2 S2) V2
      not: खाल्ला > खाणे / खाईल / खातो @verb-form-before(असणार,PAST)
    deducing-the-past.2:
      say: S तुझ्या=your पासपोर्टची=passport+of मुदत=expire संपली=expire+PART असणं=be+VERBAL_NOUN@past-deduction-with(असणं) | C शक्यच=possible+EMPHASIS>can | V नाही=be+not , | L2 कारण=because | S2 [ तू=you ] | T2 गेल्याच=last-previous:गेला+EMPHASIS वर्षी=year+in | O2 त्याचं=it+of | V2 नूतनीकरण=renew केलंस=renew+PART+PAST .
      also:
        - S C V , L2 (S2 T2 O2) V2
        - तुझ्या पासपोर्टची मुदत संपली असणं शक्यच नाही, कारण तू त्याचं नूतनीकरण गेल्याच वर्षी केलंस.
    deducing-the-past.3:
      say: O2 ऑफिस=office | V2 आवरताना=tidy-verb+while+CONVERB | S मी=i | X [ कदाचित=perhaps>may ] | O पावती=receipt | V भलतीकडे=misplace ठेवली=misplace+PART | Vb असेल=AUXILIARY+PRESUMPTIVE>may@past-deduction-with(असेल) .
      also: (O2-V2 S X O) V Vb
      not: असेल > असेन / असशील / असतील @verb-agrees-with-object
    deducing-the-past.4:
      say: S रेडिएटर=radiator | C थंड=cold | V आहेत=be , | L2 [ म्हणजे=so:म्हणजे ] | T2 रात्री=night+at | S2 हीटिंग=heating | V2 बंद=stop:बंद_पडणे पडलं=stop:बंद_पडणे+PART | V2b असणार=must-deduction@past-deduction-with(असणार) .
      clauses: 2=main
      also: S C V , L2 S2 T2 V2 V2b
    deducing-the-past.5:
      say: M कठीण=difficult भूप्रदेशामुळे=terrain+because-of | S गिर्यारोहक=mountaineer | V मागे=turn-back फिरले=turn-back+PART | Vb असावेत=AUXILIARY+PRESUMPTIVE>may@past-deduction-with(असावेत) .
      also: S M V Vb
      not: असावेत > असावा / असावी / असावं @verb-agrees
    story.1:
      say: E मियाला=mia+DATIVE | P स्टुडिओच्या=studio+of दारात=door+at | S व्हायोलेटच्या=violet फुलांचा=flower+PLURAL+of गुच्छ=bouquet | V सापडला=find+PAST , | L2 पण=but | S2 चिठ्ठी=note | V2 नव्हती=exist+not+PAST .
      clauses: 2=main
    story.2:
      say: S एखादा=INDEFINITE लाजाळू=timid चाहता=admirer | O2 ती=they | R2 तुझ्यासाठी=you+for | V2 ठेवून=leave-behind+CONVERB | V पळून=run-away गेला=run-away+PART | Vb असणार=must-deduction .
    story.3:
      say: S2 मी=i | T2 वेळेवर=on-time | P2 कामावर=work-noun+to | V2 आले=come असते=AUXILIARY+CONDITIONAL , | L तर=then:तर>if | S3 तो=he>it | C3 कोण=who | V3 आहे=be | L3 ते=that | E मला=i+DATIVE | V माहीत=know असतं=know+PART+CONDITIONAL .
      clauses: 3=S
    story.4:
      say: S त्या=they+FEMININE | T दिवसभर=day+throughout | V तर्क=speculate करत=speculate+PART राहिल्या=continue+PAST | L2 आणि=and | T2 अखेर=finally>until | S2 उमर=omar | O3 सारासाठीची=sara+for भेटवस्तू=gift | V3 शोधत=look-for+CONVERB | V2 घाईघाईने=rush-in आत=inside-adv आला=come+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: O2 बुटाची_लेस=shoelace | V2 बांधताना=tie+while+CONVERB | S मी=i | O फुलं=flower+PLURAL | P इथेच=here+EMPHASIS | V ठेवली=leave-behind | Vb असणार=must-deduction !
  questions:
    - फुलं खरं तर कोणासाठी होती? | सारासाठी. | मियासाठी. | नीनासाठी.
    - उमरने फुलं खाली का ठेवली असावीत? | बुटाची लेस बांधण्यासाठी. | फोन उचलण्यासाठी. | किल्ल्या शोधण्यासाठी.

saying-it-briefly:
  title: थोडक्यात सांगणे
  patterns:
    act-after-act:
      name: एक क्रिया दुसरीशी थोडक्यात जोडणे
      shape:
        - O V+ऊन S V
        - V+ल्यामुळे S V
      notes: linking-verb-form(करून) converb-before-main reason-with(मुळे)
      forms:
        - करणे → करून, केल्यावर, केल्यामुळे
        - तपासणे → तपासून
    accompanying-circumstance:
      name: त्याच वेळी काय चालू आहे ते जोडणे
      shape:
        - S O V+त V
        - S V+त असताना S V
      notes: accompanying-with(करत) accompanying-with(असताना)
      forms:
        - करणे → करत
        - धरणे → धरून
        - वाजवणे → वाजवत असताना
  sentences:
    act-after-act.1:
      say: O2 कराराचं=contract+of प्रत्येक=every:प्रत्येक पान=page | V2 बारकाईने=scrutinize तपासून=scrutinize+PART+CONVERB@linking-verb-form(तपासून) | S नोवाक_मॅडमनी=ms-novak+ERGATIVE | T अखेर=finally | O [ त्यावर=it+on ] | V सही=sign केली=sign+PART+PAST .
      also:
        - O2 V2 (S T O) V
        - S O2 V2 (T O) V
        - (S T) O2 V2 O V
      not: तपासून > तपासणे / तपासतात / तपासू @linking-verb-form(तपासून)
    act-after-act.2:
      say: P2 कॅनडामध्ये=canada+in | V2 वाढल्यामुळे=grow-up:वाढणे+because-of+CONVERB@reason-with(मुळे) | E मला=i+DATIVE | M दीर्घ=long:दीर्घ , थंड=cold हिवाळ्याची=winter+of | S सवय=habit>accustomed | V आहे=be .
      also:
        - E P2 V2 M S V
        - P2 V2 M E S V
        - कॅनडामध्ये वाढल्यामुळे मला थंड, दीर्घ हिवाळ्याची सवय आहे.
      not: वाढल्यामुळे > वाढलेमुळे / वाढूनमुळे / वाढतेमुळे @form-of-word(वाढणे,वाढल्यामुळे)
    act-after-act.3:
      say: O2 स्वयंपाकघराचं=kitchen+of | V2 नूतनीकरण=renovate केल्यावर=renovate+PART+CONVERB@after-with(केल्यावर) | E आमच्याकडे=we+at | M नव्या=new फर्निचरसाठी=furniture+for | S पैसे=money | V उरले=remain:उरणे+PAST | X नाहीत=not .
      also:
        - O2 V2 (E M S) V X
        - E O2 V2 (M S) V X
    act-after-act.4:
      say: O2 पुरेसे=enough नमुने=specimen+PLURAL | V2 जमवून=collect+CONVERB@linking-verb-form(जमवून) | S संशोधिका=researcher+FEMININE | P प्रयोगशाळेत=laboratory+to | V परत=return आल्या=return+PART+PAST .
      also:
        - S O2 V2 P V
        - पुरेसे नमुने जमवून संशोधिका परत प्रयोगशाळेत आल्या.
      not: जमवून > जमवणे / जमवतात / जमवू @linking-verb-form(जमवून)
    act-after-act.5:
      say: T2 एकदा=once | V2 फसवणूक=cheat-swindle झाल्यामुळे=happen:होणे+because-of+CONVERB@reason-with(मुळे) | S टॉम=tom | T आता=now | M जरा_जास्तच=unusually स्वस्त=cheap ऑफरपासून=offer-noun+from | C सावध=wary | V राहतो=stay>be .
      also:
        - T2 V2 (S T M) C V
        - S T2 V2 (T M) C V
    accompanying-circumstance.1:
      say: P2 एका=one हातात=hand+in | O2 तिकीट=ticket | V2 घट्ट=clutch धरून=clutch+PART+CONVERB@accompanying-with(धरून) | S लिओ=leo | P फलाटावरून=platform+along | V धावला=run+PAST .
      also:
        - (S (P2 O2) V2 / (P2 O2) V2 S) P V
        - S P P2 O2 V2 V
      not: धरून > धरणे / धरतो / धरेल @accompanying-with(धरून)
    accompanying-circumstance.2:
      say: M2 थंडीने=cold-noun+INSTRUMENTAL | S2 बोटं=finger+PLURAL | C2 बधिर=numb | V2 झालेली=become असताना=while+CONVERB@accompanying-with(असताना) | S आम्ही=we | O शेवटच्या=last बसची=bus+of | V वाट=wait पाहत=wait+PART होतो=AUXILIARY+PAST .
      also: (S (M2 S2) C2 V2 / (M2 S2) C2 V2 S) O V
    accompanying-circumstance.3:
      say: S दोन=two वृद्ध=elderly मित्र=friend | O2 तरुणपणाच्या=youth+of | V2 आठवणी=reminisce काढत=reminisce+PART+CONVERB@accompanying-with(काढत) | P बागेत=garden+in | V बसले=sit [ होते=AUXILIARY+PAST ] .
      also: (S O2-V2 P) V
      not: काढत > काढणे / काढतात / काढतील @accompanying-with(काढत)
    accompanying-circumstance.4:
      say: P2 खिडकीबाहेर=window+outside-of | S2 गाड्या=car+PLURAL | V2 हॉर्न=honk वाजवत=honk+PART असताना=while+CONVERB@accompanying-with(असताना) | S मी=i | O कामावर=work-noun+on | V लक्ष_केंद्रित=concentrate करू=concentrate+PART | Vb शकत=can | X नाही=not .
      also:
        - (P2 S2) V2 (S O) V Vb X
        - S P2 S2 V2 O V Vb X
    accompanying-circumstance.5:
      say: M2 खूप=much>long उशीर=delay झाल्याबद्दल=happen:होणे+about | V2 कुरकुरत=grumble+CONVERB@accompanying-with(कुरकुरत) | S प्रवासी=passenger | P कोंदट=stuffy ट्रेनमधून=train+from | V उतरले=descend+PAST>leave .
      also: (M2-V2 S P) V
      not: कुरकुरत > कुरकुरणे / कुरकुरतो / कुरकुरेल @accompanying-with(कुरकुरत)
    story.1:
      say: T2 रात्री=night+at | O2 रेस्टॉरंट=restaurant | V2 बंद=close केल्यावर=close+PART+CONVERB | E टॉमला=tom+DATIVE | P खोक्यांमध्ये=box:खोका+among | S कसलीतरी=something:कसलातरी खुडबुड=rustle:खुडबुडणे | V ऐकू=hear आली=hear+PART+PAST .
    story.2:
      say: M धडधडत्या=pound-beat हृदयाने=heart+INSTRUMENTAL , | P2 हातात=hand+in | O2 तवा=frying-pan | V2 घेऊन=take+CONVERB | S तो=he | P आवाजाकडे=noise+toward | V दबकत=creep गेला=creep+PART+PAST .
    story.3:
      say: M चोराऐवजी=thief+instead-of | E त्याला=he+DATIVE | O2 ब्रेडचा=bread+of तुकडा=piece | V2 कुरतडणारं=gnaw+ATTRIBUTIVE | S एक=INDEFINITE भटकं=stray मांजरीचं_पिल्लू=kitten | V सापडलं=find+PAST .
      clauses: 2=in-S
    story.4:
      say: O2 टॉमचा=tom+of सर्वात=most चांगला=good मासा=fish | V2 खाऊन=eat+CONVERB | S तो=that छोटा=small:छोटा पाहुणा=guest | P त्याच्या=his टोपीत=hat+in | V झोपी_गेला=fall-asleep:झोपी_जाणे+PAST .
    story.5:
      say: S तो=that चिमुकला=tiny खवय्या=gourmet | T आता=now | Tb रोज=every:रोज संध्याकाळी=evening+in | P तिथेच=there+EMPHASIS | V जेवतो=dine | L2 आणि=and | S2 त्याने=he+ERGATIVE | T2 कधीच=never | O2 बिल=bill | V2 भरलेलं=pay+PERFECT | X2 नाही=not .
      clauses: 2=main
  questions:
    - आवाज कोण करत होतं? | मांजरीचं पिल्लू. | चोर. | साळिंदर.
    - पाहुणा कुठे झोपी गेला? | टॉमच्या टोपीत. | खोक्यात. | तव्यावर.

reports:
  title: अहवाल
  patterns:
    naming-an-action:
      name: क्रियेबद्दल नामाच्या रूपात बोलणे
      shape:
        - …+चा S V
        - …+च्या M+मुळे S V
      notes: action-as-noun-with(तपासणी) owner-case(GENITIVE)
      forms:
        - तपासणे → तपासणी
        - पाडणे → पाडकाम
        - शोधणे → शोध
    formal-links:
      name: विचार औपचारिकपणे जोडणे
      shape:
        - … लक्षात घेता S V
        - M+नुसार S V
        - M+च्या दृष्टीने S V
      notes: formal-link-with(नुसार) formal-link-with(संदर्भात) formal-link-with(दृष्टीने)
      forms:
        - नियम → नियमांनुसार
        - बिल → बिलाच्या संदर्भात
        - खर्च → खर्चाच्या दृष्टीने
  sentences:
    naming-an-action.1:
      say: M जुन्या=old पुलाच्या=bridge+of जीर्णोद्धाराला=restoration+DATIVE@action-as-noun-with(जीर्णोद्धार) | S किमान=at-least दोन=two वर्षं=year+PLURAL | V लागतील=take-time+FUTURE .
      also: S (M V)
      not: पुलाच्या > पूल / पुलाने @owner-case(GENITIVE) / पुलाचा @form-needed(OBLIQUE)
    naming-an-action.2:
      say: M नाट्यगृहाच्या=theater+of पाडकामामुळे=demolition+because-of@action-as-noun-with(पाडकाम) | P स्थानिक=local रहिवाशांकडून=resident+PLURAL+from | S तक्रारींची=complaint+PLURAL+of लाट=wave | V आली=come+PAST>provoke .
      also:
        - P M S V
        - M S P V
      not: नाट्यगृहाच्या > नाट्यगृहाचं @form-needed(OBLIQUE) / नाट्यगृहाने / नाट्यगृहाशी @owner-case(GENITIVE)
    naming-an-action.3:
      say: M उपकरणांच्या=equipment+of नियमित=regular तपासणीमुळे=inspection+because-of@action-as-noun-with(तपासणी) | S अपघाताची=accident+of शक्यता=likelihood | Mb मोठ्या_प्रमाणात=substantially | V कमी=less>reduce होते=become .
      also: (M S Mb) V
      not: तपासणीमुळे > तपासतोमुळे / तपासूनमुळे / तपासणेमुळे @form-of-word(तपासणे,तपासणी)
    naming-an-action.4:
      say: M विद्यापीठाबरोबरच्या=university+with आमच्या=our सहकार्यातून=collaboration+from | S [ एका=INDEFINITE ] नव्या=new प्रजातीचा=species+of शोध=discovery@action-as-noun-with(शोध) | V लागला=happen:लागणे+PAST>lead-to .
      also:
        - S M V
        - आमच्या विद्यापीठाबरोबरच्या सहकार्यातून एका नव्या प्रजातीचा शोध लागला.
    naming-an-action.5:
      say: M फेरीबोट=ferry सेवेच्या=service-transport+of स्थगितीमुळे=suspension+because-of@action-as-noun-with(स्थगिती) | S काही=a-few गावांचा=village+PLURAL+of संपर्क=communication>isolated | Mb पूर्णपणे=completely | V तुटला=break-intransitive>leave-in-state [ आहे=AUXILIARY ] .
      also:
        - S M Mb V
        - फेरीबोट सेवेच्या स्थगितीमुळे काही गावांचा पूर्णपणे संपर्क तुटला आहे.
    formal-links.1:
      say: M बांधकामाचं=structural नुकसान=damage लक्षात_घेता=in-view-of@formal-link-with(लक्षात_घेता) | S ग्रंथालय=library | T अनिश्चित_काळासाठी=indefinitely | C बंद=closed | V राहील=remain+FUTURE .
      also: (M S T) C V
    formal-links.2:
      say: S2 तुम्ही=you:तुम्ही | T2 गेल्या=last-previous:गेला आठवड्यात=week+in | V2 पाठवलेल्या=send+ATTRIBUTIVE | M बिलाच्या=invoice+of संदर्भात=with-regard-to@formal-link-with(संदर्भात) | S [ मी=i ] | V लिहीत=write+PROGRESSIVE आहे=AUXILIARY .
      clauses: 2=in-M
      also: (S (S2 T2) V2 M / (S2 T2) V2 M S) V
      not: बिलाच्या > बिलाचा / बिलाला / बिलाने @form-of-word(बिल,बिलाच्या)
    formal-links.3:
      say: M तांत्रिक=technical बिघाडामुळे=malfunction+owing-to@reason-with(मुळे) | E आम्हाला=we+DATIVE | O तुमची=your:तुमचा अपॉइंटमेंट=appointment | V पुढे=postpone ढकलावी=postpone+PART | Vb लागली=must [ आहे=AUXILIARY ] .
      also: (M E O) V Vb
    formal-links.4:
      say: M नव्या=new नियमांनुसार=rule+PLURAL+in-accordance-with@formal-link-with(नुसार) | S सर्व=all अर्जदारांनी=applicant+PLURAL+ERGATIVE | O समान=same:समान निकष=criterion | V पूर्ण=meet-satisfy केले=meet-satisfy+PART | Vb पाहिजेत=must:पाहिजे .
      also: S M O V Vb
      not: नियमांनुसार > नियमनुसार @postposition-takes-case(नुसार,OBLIQUE) / नियमांना / नियमांचा @formal-link-with(नुसार)
    formal-links.5:
      say: M खर्चाच्या=cost-noun+of दृष्टीने=in-terms-of@formal-link-with(दृष्टीने) | S दोन्ही=both>two पर्यायांमधला=option+between फरक=difference | C नगण्य=negligible | V आहे=be .
      also: S M C V
      not: दृष्टीने > दृष्टी / दृष्टीला / दृष्टीवर @formal-link-with(दृष्टीने)
    story.1:
      say: M नीनाच्या=nina+of अहवालातून=report+from | V दिसून_आलं=turn-out:दिसून_येणे+PAST>show | L2 की=that-clause | S2 जंगली=wild झाडोरा=vegetation काढणं=remove:काढणे+VERBAL_NOUN>removal | R2 शहरातल्या=town+in मधमाश्यांसाठी=bee+PLURAL+for | C2 हानिकारक=detrimental | V2 आहे=be .
      clauses: 2=S
    story.2:
      say: M हे=this+PLURAL निकाल=result लक्षात_घेता=in-view-of , | S3 रानफुलं=wildflower+PLURAL | V3 बहरू=flourish | V3b शकतील=can+FUTURE | O2 असं=such एक=INDEFINITE कुरण=meadow | V2 निर्माण=create करण्याची=create+PART+of | S मी=i | V शिफारस=recommend करते=recommend+PART .
      clauses: 2=O 3=in-O2
    story.3:
      say: M आर्थिक=financial मर्यादांमुळे=constraint+PLURAL+owing-to | E शहराला=town+DATIVE | R सर्वात=most जास्त=more मधमाश्या=bee+PLURAL असलेल्या=be बागेसाठी=garden+for | O फक्त=only एक=one बक्षीस=prize | V ठेवता=put>offer | Vb आलं=can:येणे+PAST .
    story.4:
      say: T चाळीस=forty बागांच्या=garden+PLURAL+of पद्धतशीर=methodical तपासणीनंतर=inspection+after | S परीक्षकांनी=judge-contest+PLURAL+ERGATIVE | O आपला=own>their निर्णय=decision | V जाहीर=announce केला=announce+PART+PAST .
    story.5:
      say: C@complement-first विजेता=winner | V ठरला=turn-out+PAST>be | S@focus-last उमर=omar , | S2@relative-word-first जो=RELATIVE | T2 एप्रिलपासून=april+since | O2 गवत=grass कापायला=cut | X2 चक्क=simply:चक्क | V2 विसरला=forget होता=AUXILIARY+PAST_PERFECT .
      clauses: 2=in-S
  questions:
    - शहराने कुरण का तयार केलं नाही? | पैसे कमी होते. | जमीन कमी होती. | अहवालाबद्दल शंका होती.
    - उमर का जिंकला? | त्याने गवत कापलं नव्हतं. | त्याने गुलाब लावले होते. | त्याने मधमाश्या विकत घेतल्या होत्या.

careful-claims:
  title: जपून केलेली विधाने
  patterns:
    tendencies-and-appearances:
      name: कल आणि भास सांगणे
      shape:
        - S सहसा V
        - V+ण्याकडे कल असतो
        - S V असं दिसतं
      notes: tendency-with(सहसा) tendency-with(कल) seeming-with(दिसतं)
      forms:
        - ठेवणे → ठेवण्याकडे कल असतो
        - पाहणे → पाहण्याची शक्यता असते
    partial-denial:
      name: विचाराचा फक्त एक भाग नाकारणे
      shape: S V+च असं नाही
      notes: partial-denial-with(असं_नाही) negation-last
      forms:
        - असतो → असतोच असं नाही
        - असतात → असतातच असं नाही
  sentences:
    tendencies-and-appearances.1:
      say: E बैठं=sedentary काम=work-noun>job करणाऱ्या=do लोकांना=people+DATIVE | T सहसा=usually>tend@tendency-with(सहसा) | S पाठदुखी=back-body+pain आणि=and थकवा=fatigue | V जाणवतो=feel:जाणवणे>suffer .
      also:
        - (E T) S V
        - E S T V
      not: लोकांना > लोक / लोकांनी / लोकांचा @experiencer-case(DATIVE)
    tendencies-and-appearances.2:
      say: M2 नव्या=new औषधाने=medicine+INSTRUMENTAL | S3 गंभीर=serious दुष्परिणाम=side-effect | V3 न=not:न>without होता=happen:होणे+CONVERB>cause | S2 दुखणं=pain | V2 कमी=less>alleviate होतं=become | L2 असं=QUOTATIVE | V दिसतं=seem:दिसणे@seeming-with(दिसतं) .
      clauses: 2=S 3=under-2
      also:
        - (M2 S3-V3 S2) V2 L2 V
        - L2 V , M2 S3 V3 S2 V2
      not: दिसतं > पाहतं @word-for-this-sense(दिसणे,पाहणे) / दिसतो / दिसतात @word-never-changes(दिसतं)
    tendencies-and-appearances.3:
      say: M2 पटकन=quickly | V2 निर्णय=decide घ्यावा=decide+PART | V2b लागतो=must , | L तेव्हा=then:तेव्हा>when-link | M अंतःप्रेरणेवर=intuition+on विश्वास=trust ठेवण्याकडे=trust+PART+toward | S माझा=my>i कल=tend@tendency-with(कल) | V असतो=tend+PART .
      also:
        - M2 V2 V2b , L S M V
        - पटकन निर्णय घ्यावा लागतो, तेव्हा माझा अंतःप्रेरणेवर विश्वास ठेवण्याकडे कल असतो.
      not: ठेवण्याकडे > ठेवणेकडे / ठेवतेकडे / ठेवूनकडे @form-of-word(ठेवणे,ठेवण्याकडे)
    tendencies-and-appearances.4:
      say: P2 या=this चित्रात=painting+in | P3 शेतातून=field+from | V3 परत=return येणारं=return+PART+ATTRIBUTIVE | O2 शेतकरी=peasant कुटुंब=family | V2 दाखवलं=show>portray आहे=AUXILIARY | L2 असं=QUOTATIVE | V वाटतं=seem@seeming-with(वाटतं) .
      clauses: 2=S 3=in-O2
      also:
        - P3 V3 O2 P2 V2 L2 V
        - L2 V , P2 P3 V3 O2 V2
    tendencies-and-appearances.5:
      say: S2 धडे=lesson+PLURAL | C2 लांब=long आणि=and एकसुरी=monotonous | V2 असतात=be , | L तेव्हा=then:तेव्हा>when-link | S विद्यार्थी=student दिवास्वप्नं=daydream पाहण्याची=daydream+PART+of शक्यता=likelihood>likely@tendency-with(शक्यता) | C जास्त=more | V असते=be+HABITUAL .
      also:
        - धडे एकसुरी आणि लांब असतात, तेव्हा विद्यार्थी दिवास्वप्नं पाहण्याची शक्यता जास्त असते.
        - धडे लांब आणि एकसुरी असतात, तेव्हा विद्यार्थी दिवास्वप्नं पाहण्याची जास्त शक्यता असते.
    partial-denial.1:
      say: S2 महाग=expensive साहित्य=material | M2 स्वस्त=cheap साहित्यापेक्षा=material+than | C2 [ जास्त=more ] टिकाऊ=durable | V2 असतंच=be+EMPHASIS>necessarily | L2 असं=QUOTATIVE@partial-denial-with(असं_नाही) | V नाही=be+not .
      clauses: 2=S
      also: M2 S2 C2 V2 L2 V
      not: असं नाही > असं नको / जसं नाही / असं नये @partial-denial-with(असं_नाही)
    partial-denial.2:
      say: S2 मी=i | C2 संशयी=cynical | V2 आहे=be | L2 असं=QUOTATIVE@partial-denial-with(असं_नाही) | V नाही=be+not ; | E3 मला=i+DATIVE | X3 फक्त=simply | S3 विश्वासार्ह=credible पुरावा=evidence | V3 हवा=need [ आहे=AUXILIARY ] .
      clauses: 2=S 3=main
      also: S2 C2 V2 L2 V ; X3 E3 S3 V3
    partial-denial.3:
      say: S3 कंपनी=company | M3 कायदेशीरपणे=legally | O3 जे=RELATIVE | V3 करू=do | V3b शकते=can , | S2 ते=that सगळं=everything | C2 नैतिक=ethical | V2 असतंच=be+EMPHASIS | L2 असं=QUOTATIVE@partial-denial-with(असं_नाही) | V नाही=be+not .
      clauses: 2=S 3=in-S2
      also: (S3 M3 O3) V3 V3b , S2 C2 V2 L2 V
      not: असं > असा / जसं / कसं @partial-denial-with(असं_नाही)
    partial-denial.4:
      say: S2 फायदे=advantage+PLURAL | M2 तोट्यांपेक्षा=drawback+PLURAL+than | C2 जास्त=more>outweigh | V2 आहेत=be | S हे=this>that-clause | E आम्हाला=we+DATIVE | M पूर्णपणे=entirely@partial-denial-with(पूर्णपणे) | V पटलेलं=convinced:पटणे | X नाही=not .
      clauses: 2=in-S
      also:
        - (S2 M2) C2 V2 S (E M) V X
        - E (S2 M2) C2 V2 S M V X
        - E (S M) V X , S2 M2 C2 V2
    partial-denial.5:
      say: S2 सर्वात=most जाणकार=knowledgeable तज्ज्ञ=expert | T2 नेहमी=always | C2 सर्वोत्तम=good:सर्वोत्तम+SUPERLATIVE शिक्षक=teacher | V2 असतातच=be+EMPHASIS | L2 असं=QUOTATIVE@partial-denial-with(असं_नाही) | V नाही=be+not .
      clauses: 2=S
      also:
        - T2 S2 C2 V2 L2 V
        - S2 C2 T2 V2 L2 V
      not: नाही > नाहीस / नका / नको @partial-denial-with(असं_नाही)
    story.1:
      say: S धास्तावलेल्या=apprehensive लिओने=leo+ERGATIVE | M आपल्या=own>his कादंबरीच्या=novel+of पहिल्या=first प्रकरणाबद्दल=chapter+about | O साराचं=sara+of परखड=candid मत=opinion | V विचारलं=ask+PAST>ask-request .
    story.2:
      say: S2 प्रकरण=chapter | C2 वाईट=bad | V2 आहे=be | L2 असं=QUOTATIVE | V नाही=be+not , | L3 पण=but | S3 तुझी=your नायिका=heroine | T3 बऱ्याचदा=often>tend | M3 भयंकर=terribly खोचक=sarcastic | V3 बोलते=speak .
      clauses: 2=S 3=main
    story.3:
      say: S2 तो=that | C2 दोषच=flaw+EMPHASIS | V2 आहे=be | L2 असं=QUOTATIVE | V नाही=be+not , | L3 कारण=because | S3 ती=she | T3 रोज=every:रोज+day:रोज | O3 जीवसुद्धा=life:जीव+also | V3 वाचवते=save .
      clauses: 2=S
    story.4:
      say: S सारा=sara | V वाचत=read | Vb राहिली=continue+PAST | L2 आणि=and | E2 तिला=she+DATIVE | V2 आढळलं=discover:आढळणे+PAST | L3 की=that-clause | E3 नायिकेला=heroine+DATIVE | S3 गिटारवाला=guitar+with एक=INDEFINITE विसराळू=forgetful नवरा=husband | V3 आहे=be>have .
      clauses: 2=main 3=S2
    story.5:
      say: X पुन्हा_विचार_केल्यावर=on-reflection | S ती=she | C अफाट=immense संयम=patience असलेली=be>with अतिशय=very:अतिशय चाणाक्ष=perceptive स्त्री=woman:स्त्री | V वाटते=seem .
  questions:
    - सुरुवातीला सारा कशावर टीका करते? | नायिकेच्या खोचक बोलण्यावर. | संथ कथानकावर. | लांबलचक वर्णनांवर.
    - साराचं मत का बदलतं? | तिला नायिकेत स्वतःचं रूप दिसतं. | लिओ प्रकरण पुन्हा लिहितो. | उमर पुस्तकाचं कौतुक करतो.

negotiating:
  title: वाटाघाटी
  patterns:
    setting-terms:
      name: कराराच्या अटी ठरवणे
      shape:
        - S V या अटीवर S V
        - S V+णार असेल तरच S V
      notes: provided-with(अटीवर) provided-with(तरच)
      forms:
        - अट → या अटीवर
        - तर → तरच
    taking-precautions:
      name: काही बिघडू नये म्हणून खबरदारी
      shape:
        - कदाचित S V+ईल म्हणून S V
        - S V , नाहीतर S V+ईल
      notes: in-case-with(म्हणून) otherwise-with(नाहीतर)
  sentences:
    setting-terms.1:
      say: S2 तुम्ही=you:तुम्ही | O2 नळकाम=plumbing | V2 दुरुस्त=repair कराल=repair+PART+FUTURE | L2 या=this अटीवर=on-condition-that@provided-with(अटीवर) | S आम्ही=we | O करारावर=contract+on | V सही=sign करू=sign+PART+FUTURE .
      also:
        - (S2 O2) V2 L2 (S O) V
        - S (S2-O2-V2-L2 O-V)
      not: या अटीवर > ही अटीवर / या अटवर @postposition-takes-case(वर,OBLIQUE) / या अट @provided-with(अटीवर)
    setting-terms.2:
      say: S2 [ तू=you ] | R2 मॅनेजरला=manager+to | T2 आधी=beforehand | V2 सांगणार=tell असशील=AUXILIARY+FUTURE , | L तरच=then:तर+EMPHASIS>provided-that@provided-with(तरच) | S मी=i | M तुझ्याबरोबर=you+with | O शिफ्टची=shift+of | V अदलाबदल=swap करेन=swap+PART+FUTURE .
      also:
        - (S2 R2 T2) V2 , L (S M O) V
        - S M O V , S2 (R2 T2) V2 L
      not: तरच > जरच / पणच / कीच @provided-with(तरच)
    setting-terms.3:
      say: O2 सुरक्षेचे=safety+of नियम=rule | V2 पाळण्याच्या=comply+of | L2 अटीवर=on-condition-that@provided-with(अटीवर) | S अभ्यागत=visitor | P प्रयोगशाळेत=laboratory+into | V प्रवेश=enter:प्रवेश_करणे करू=enter:प्रवेश_करणे+PART | Vb शकतात=can>may-allowed .
      also: (O2-V2-L2 S P) V Vb
      not: पाळण्याच्या > पाळणे / पाळतात / पाळण्याचा @form-of-word(पाळणे,पाळण्याच्या)
    setting-terms.4:
      say: P2 तिथे=there>it | S2 ग्रंथालय=library | V2 व्हावं=become+SUBJUNCTIVE | L2 या=this अटीवर=on-condition-that@provided-with(अटीवर) | S तिने=she+ERGATIVE | O [ आपलं=own>her ] घर=house | R शहराला=town+to | M मृत्युपत्राद्वारे=bequeath | V दिलं=bequeath+PART+PAST .
      also:
        - (P2-S2-V2-L2 S) (O R M) V
        - S O P2 S2 V2 L2 (R M) V
    setting-terms.5:
      say: S2 [ एखादा=INDEFINITE ] अनुभवी=experienced इंजिनिअर=engineer | V2 देखरेख=oversee करणार=oversee+PART असेल=AUXILIARY+FUTURE , | L तरच=then:तर+EMPHASIS>provided-that@provided-with(तरच) | S बँक=bank | O प्रकल्पाला=project+to | V वित्तपुरवठा=finance-verb करेल=finance-verb+PART+FUTURE .
      also:
        - S2 V2 , L O S V
        - S (O S2-V2-L) V
        - S O V , S2 V2 L
    taking-precautions.1:
      say: S2 कंत्राटदार=contractor | X2 कदाचित=perhaps>in-case | V2 विचार=change-mind बदलेल=change-mind+PART+FUTURE | L2 म्हणून=so>in-case@in-case-with(म्हणून) | O कराराची=agreement+of [ एक=one ] प्रत=copy | V ठेवा=keep+IMPERATIVE .
      also:
        - X2 S2 V2 L2 O V
        - O V , (S2 X2) V2 L2
    taking-precautions.2:
      say: E आपल्याला=we:आपण+DATIVE | T आजच=today+EMPHASIS | O बुकिंग=booking | V निश्चित=confirm करावं=confirm+PART | Vb लागेल=must+FUTURE , | L2 नाहीतर=otherwise@otherwise-with(नाहीतर) | S2 [ आपली=our:आपला ] अनामत_रक्कम=deposit | V2 बुडेल=sink-verb+FUTURE>forfeit .
      clauses: 2=main
      also: (E T O) V Vb , L2 S2 V2
      not: नाहीतर > तरच / एकतर / जर @otherwise-with(नाहीतर)
    taking-precautions.3:
      say: X2 [ कदाचित=perhaps>in-case ] | E2 ग्राहकांना=client+PLURAL+DATIVE | O2 रंगांची=color+PLURAL+of | V2 तुलना=compare करायची=compare+PART+want असेल=AUXILIARY+PRESUMPTIVE | L2 म्हणून=so>in-case@in-case-with(म्हणून) | S मी=i | O [ काही=a-few ] नमुने=sample+PLURAL | V आणले=bring [ आहेत=AUXILIARY ] .
      also:
        - (X2 E2) O2 V2 L2 (S O) V
        - S O V , (X2 E2) O2 V2 L2
        - S (X2 E2) O2 V2 L2 O V
      not: म्हणून > नाहीतर / मुळे / साठी @in-case-with(म्हणून)
    taking-precautions.4:
      say: P या=this बाजारात=market+in | V घासाघीस=haggle करावी=haggle+PART | Vb लागते=must , | L2 नाहीतर=otherwise@otherwise-with(नाहीतर) | E2 [ तुला=you+DATIVE ] | O2 दुप्पट=twice:दुप्पट पैसे=money>pay | V2 द्यावे=give>pay | V2b लागतील=must+FUTURE .
      clauses: 2=main
      also: (E2 P) V Vb , L2 O2 V2 V2b
      not: नाहीतर > जर / एकतर / जरी @otherwise-with(नाहीतर)
    taking-precautions.5:
      say: X [ कृपया=please ] | O [ तुमच्या=your:तुमचा ] गरजा=requirement+PLURAL | M स्पष्टपणे=clearly | V मांडा=formulate+IMPERATIVE , | L2 नाहीतर=otherwise@otherwise-with(नाहीतर) | T2 सुरुवातीपासूनच=outset+from+EMPHASIS | S2 गैरसमज=misunderstanding | V2 होतील=happen:होणे+FUTURE>exist .
      clauses: 2=main
      also: (X O M) V , L2 (T2 S2) V2
    story.1:
      say: E मियाला=mia+DATIVE | O सिल्वा_काकांची=mr-silva+of रिकामी=empty कार्यशाळा=workshop | V भाड्याने=rent-verb घ्यायची=rent-verb+PART+want होती=AUXILIARY+PAST , | L2 पण=but | S3 भाडं=rent-noun>price | C3 आवाक्याबाहेरचं=prohibitive | V3 असेल=be+FUTURE | L3 अशी=QUOTATIVE | E2 तिला=she+DATIVE | V2 भीती=fear>fear-verb होती=be+PAST .
      clauses: 2=main 3=O2
    story.2:
      say: X2 कदाचित=perhaps>in-case | M2 त्यांच्याशी=he+HONORIFIC+with | V2 घासाघीस=haggle करावी=haggle+PART | V2b लागेल=must+FUTURE | L2 म्हणून=so>in-case | S तिने=she+ERGATIVE | O एक=INDEFINITE साग्रसंगीत=elaborate भाषण=speech | V तयार=prepare केलं=prepare+PART+PAST .
    story.3:
      say: T2 दर=every रविवारी=sunday+on | M2 माझ्याबरोबर=i+with | O2 चहा=tea | V2 पिण्याच्या=drink+of | L2 अटीवर=on-condition-that | S तुम्ही=you:तुम्ही | O ती=it | M मोफत=for-free | V वापरू=use | Vb शकता=can>may-allowed .
    story.4:
      say: S तुम्ही=you:तुम्ही | R मला=i+DATIVE | O केक=cake | V आणू=bring | Vb दिला=let | Vc पाहिजे=must:पाहिजे , | L2 नाहीतर=otherwise | S2 मी=i | O2 तुमचा=your:तुमचा प्रस्ताव=proposal>offer-noun | V2 स्वीकारू=accept | V2b शकत=can | X2 नाही=not .
      clauses: 2=main
    story.5:
      say: S त्यांचा=their रविवारचा=sunday+of चहा=tea | C ही=this अशी=such एकमेव=only-adj भेट=appointment:भेट | V ठरली=turn-out+PAST>become , | M2@relative-word-first जिच्यासाठी=RELATIVE+for | E2 मियाला=mia+DATIVE | T2 कधीच=never | S2 उशीर=delay>late | V2 झाला=become+PAST>be | X2 नाही=not .
      clauses: 2=in-C
  questions:
    - सिल्वा काकांना बदल्यात काय हवं आहे? | रविवारी सोबत. | बागेत मदत. | थोडंसं भाडं.
    - मिया कशाचा आग्रह धरते? | केक आणण्याचा. | भिंती रंगवण्याचा. | करार करण्याचा.

drama:
  title: नाट्यमय प्रसंग
  patterns:
    instant-succession:
      name: एका घटनेपाठोपाठ दुसरी
      shape:
        - S V न V तोच S V
        - S V+ताच S V
      notes: as-soon-as-with(तोच) as-soon-as-with(करताच)
      forms:
        - बसणे → बसतो न बसतो तोच
        - करणे → करताच, केल्याबरोबर
    not-until-then:
      name: एखादी गोष्ट किती उशिरा घडते यावर भर
      shape:
        - V+ल्यावरच S V
        - V+ईपर्यंत S V नाही
      notes: only-after-with(च) until-with(पर्यंत)
      forms:
        - भरल्यावर → भरल्यावरच
        - नंतर → नंतरच
        - तेव्हा → तेव्हाच
  sentences:
    instant-succession.1:
      say: S2 आम्ही=we | P2 होडीत=canoe+into | V2 बसतो=sit>climb न=not:न बसतो=sit>climb | L तोच=no-sooner@as-soon-as-with(तोच) | S ती=it | V बुडू=sink-verb | Vb लागली=begin:लागणे+PAST .
      also: P2 S2 V2 L S V Vb
      not: तोच > तीच / पेक्षा / जर @as-soon-as-with(तोच)
    instant-succession.2:
      say: S2 वादळ=storm | P2 शहरात=town+to | V2 पोहोचताच=reach+as-soon-as+CONVERB@as-soon-as-with(पोहोचताच) | S दिवे=light-lamp+PLURAL | V लुकलुकू=flicker | Vb लागले=begin:लागणे+PAST .
      also: P2 S2 V2 S V Vb
      not: पोहोचताच > पोहोचेलच / पोहोचणेच / पोहोचतंच @form-of-word(पोहोचणे,पोहोचताच)
    instant-succession.3:
      say: S2 मी=i | O2 फाटक=gate | V2 उघडतो=open न=not:न उघडतो=open | L तोच=no-sooner>hardly@as-soon-as-with(तोच) | S [ एका=INDEFINITE ] हिंस्र=ferocious हंसाने=goose+ERGATIVE | O माझ्यावर=i+on | V हल्ला=attack केला=attack+PART+PAST .
      also: (S2 O2) V2 L (S O) V
      not: न > नको / नये / नका @fixed-expression(उघडतो_न_उघडतो_तोच)
    instant-succession.4:
      say: S2 त्यांनी=they+ERGATIVE | O2 शेअर=share-stock | V2 [ विकत=buy ] घेतल्याबरोबर=buy+PART+as-soon-as+CONVERB@as-soon-as-with(घेतल्याबरोबर) | S किंमत=price | V कोसळली=plummet+PAST .
      also: O2 S2 V2 S V
    instant-succession.5:
      say: S2 टॉम=tom | O2 मासा=fish | P2 टेबलावर=table+on | V2 ठेवतो=put न=not:न ठेवतो=put | L तोच=no-sooner>barely@as-soon-as-with(तोच) | S मांजरीने=cat+ERGATIVE | O [ त्यावर=it+on ] | V झडप=pounce घातली=pounce+PART+PAST .
      also: S2 (O2 P2) V2 L (S O) V
    not-until-then.1:
      say: V2 पैसे=money भरल्यावरच=pay+after+EMPHASIS+CONVERB@only-after-with(च) | E [ माझ्या=my>i ] | V लक्षात=realize आलं=realize+PART+PAST | L3 [ की=that-clause ] | S3 मी=i | C3 किती=how-much>how भोळा=naive | V3 होतो=be+PAST .
      clauses: 3=S
      also:
        - V2 E V L3 C3 (S3 V3)
        - E V2 V L3 S3 C3 V3
      not: भरल्यावरच > भरलेवरच / भरणेवरच / भरूनवरच @form-of-word(भरणे,भरल्यावरच)
    not-until-then.2:
      say: S2 धुकं=fog | V2 विरल्यावरच=clear-disperse+after+EMPHASIS+CONVERB@only-after-with(च) | E आम्हाला=we+DATIVE | S किल्ल्याची=castle+of छायाकृती=silhouette | V दिसली=see:दिसणे+PAST .
      also: (S2-V2 E S) V
    not-until-then.3:
      say: T दीर्घ=long:दीर्घ चौकशीनंतरच=investigation+after+EMPHASIS@only-after-with(च) | S संचालकाने=director+ERGATIVE | O लाच=bribe घेतल्याचं=take+VERBAL_NOUN | V कबूल=admit केलं=admit+PART+PAST .
      also: (T S O) V
    not-until-then.4:
      say: S2 माती=soil | C2 पुरेशी=enough उबदार=warm | V2 होईपर्यंत=become+until+CONVERB@until-with(पर्यंत) | S या=this+PLURAL बिया=seed+PLURAL | V रुजणार=sprout+FUTURE | X नाहीत=not .
      also: S S2 C2 V2 V X
      not: होईपर्यंत > होणेपर्यंत / झालीपर्यंत / होतेपर्यंत @form-of-word(होणे,होईपर्यंत)
    not-until-then.5:
      say: S2 [ तुम्ही=you-plural ] | P2 शिखरावर=summit+on | V2 पोहोचाल=reach+FUTURE , | L तेव्हाच=then:तेव्हा+EMPHASIS>only@only-after-with(तेव्हाच) | E [ तुम्हाला=you-plural+DATIVE ] | S संपूर्ण=whole विहंगम_दृश्य=panorama | V दिसेल=see:दिसणे+FUTURE .
      also: (S2 P2) V2 , L (E S) V
      not: तेव्हाच > केव्हाच / जेव्हाच / कधीच @only-after-with(तेव्हाच)
    story.1:
      say: S2 लिओ=leo | P2 पुलावर=bridge+on | V2 पोहोचतो=reach न=not:न पोहोचतो=reach | L तोच=no-sooner | E त्याला=he+DATIVE | P नदीत=river+in | S एक=INDEFINITE लहान=small हात=hand | V दिसला=see:दिसणे+PAST .
    story.2:
      say: S त्याने=he+ERGATIVE | M सहजप्रेरणेने=instinctively | P बर्फासारख्या_गार=icy पाण्यात=water+into | V सूर=plunge मारला=plunge+PART+PAST | L2 आणि=and | M2 प्रवाहाविरुद्ध=current-water+against | M2b निकराने=fiercely | V2 झुंज_दिली=fight:झुंज_देणे+PAST .
      clauses: 2=main
    story.3:
      say: M2 पोहत=swim | V2 परत=back आल्यावरच=come+after+EMPHASIS+CONVERB | E त्याच्या=his>he | V लक्षात=notice आलं=notice+PART+PAST | L3 की=that-clause | S3 त्याने=he+ERGATIVE | O3 एका=INDEFINITE मोठ्या=large बाहुलीला=doll+OBJECT | V3 वाचवलं=rescue आहे=AUXILIARY .
      clauses: 3=S
    story.4:
      say: S2 साराची=sara+of लहान=small मुलगी=daughter | M2 रडत=cry>tear | P2 त्याच्याकडे=he+toward | V2 धावत=run येईपर्यंत=come+until+CONVERB | S परिस्थिती=situation | C हास्यास्पद=ludicrous | V वाटत=seem होती=AUXILIARY+PAST .
    story.5:
      say: S ती=she | T दिवसभर=day+throughout | O ही=this>that बाहुली=doll | V शोधत=search होती=AUXILIARY+PAST , | L2 म्हणून=so | T2 आता=now | S2 तू=you | C2 तिचा=her हीरो=hero:हीरो | V2 आहेस=be .
      clauses: 2=main
  questions:
    - लिओने नदीतून काय बाहेर काढलं? | बाहुली. | मूल. | कुत्रा.
    - या बचावकार्याचा सर्वात जास्त आनंद कोणाला झाला? | साराच्या मुलीला. | टॉमच्या धाकट्या बहिणीला. | मियाच्या बॉसना.

likeness:
  title: साम्य
  patterns:
    imagined-likeness:
      name: काल्पनिक गोष्टीशी तुलना
      shape:
        - S असा V , जणू S V
        - S V+ल्यासारखा V
      notes: as-if-with(जणू) as-if-with(सारखा)
      forms:
        - बोलणे → बोलल्यासारखा
        - असणे → असल्यासारखा
    drawing-a-parallel:
      name: साम्य दाखवणे
      shape:
        - ज्याप्रमाणे S V , त्याचप्रमाणे S V
        - जसा S V , तसाच S V
      notes: just-as-with(ज्याप्रमाणे) fixed-pair(जसा,तसा) parallel-halves
      forms:
        - जसा → तसा
        - जशी → तशी
        - जसं → तसं
  sentences:
    imagined-likeness.1:
      say: S तो=he | M [ आपल्या=own>his ] सहकाऱ्यांशी=colleague+PLURAL+with | Mb असा=thus | V बोलतो=talk , | L2 जणू=as-if@as-if-with(जणू) [ काही=as-if+PART ] | S2 ते=they | C2 त्याच्या=his हाताखालचे=subordinate | V2 आहेत=be .
      also:
        - M S Mb V , L2 S2 C2 V2
        - L2 S2 C2 V2 , Mb S M V
        - S M L2 S2 C2 V2 Mb V
        - S M V , L2 S2 C2 V2 ~Mb
      not: जणू > जर / जरी / किंवा @as-if-with(जणू)
    imagined-likeness.2:
      say: S ती=she | M आत्मसंतुष्टपणे=smugly | V हसली=smile+PAST , | L2 जणू=as-if@as-if-with(जणू) | E2 तिला=she+DATIVE | S2 उत्तर=answer-noun | T2 सुरुवातीपासूनच=beginning+from+EMPHASIS | V2 माहीत=know होतं=know+PART+PAST .
      also: (S M) V , L2 (E2 S2 T2) V2
      not: जणू > जर / सारखा / तर @as-if-with(जणू)
    imagined-likeness.3:
      say: S2 मी=i | O2 काहीतरी=something असंवेदनशील=insensitive | V2 बोलल्यासारखं=speak+as-if:सारखा>say+as-if@as-if-with(सारखं) | S [ तू=you ] | O माझ्याकडे=i+at | M का=why | V बघत=look+PROGRESSIVE आहेस=AUXILIARY ?
      also:
        - (S2-O2-V2 S O) M V
        - S (O M) V , S2 O2 V2
        - (S S2-O2-V2) M O V
      not: बोलल्यासारखं > बोललोसारखं / बोलणेसारखं / बोलूनसारखं @form-of-word(बोलणे,बोलल्यासारखं)
    imagined-likeness.4:
      say: S जुनं=old वॉशिंग_मशीन=washing-machine | M [ असं=thus ] | V धडधडतं=rumble , | L2 जणू=as-if@as-if-with(जणू) | P2 स्वयंपाकघरातून=kitchen+through | S2 ट्रेन=train | V2 जात=go+PROGRESSIVE>pass आहे=AUXILIARY .
      also:
        - S M V , L2 S2 P2 V2
        - L2 (P2 S2) V2 M S V
        - S L2 (P2 S2) V2 M V
    imagined-likeness.5:
      say: S आपण=we:आपण | O पाणी=water | M असं=thus | V वापरतो=use , | L2 जणू=as-if@as-if-with(जणू) | S2 आपल्या=our:आपला ग्रहावरची=planet+on संसाधनं=resource+PLURAL | C2 अमर्याद=limitless | V2 आहेत=be .
      also:
        - (S O M) V , L2 S2 C2 V2
        - L2 S2 C2 V2 , M S O V
        - S O L2 S2 C2 V2 M V
        - S O V , L2 S2 C2 V2 ~M
    drawing-a-parallel.1:
      say: L2 ज्याप्रमाणे=just-as@just-as-with(ज्याप्रमाणे) | E2 धावपटूला=runner+DATIVE | S2 दमसास=stamina | V2 लागतो=need:लागणे , | L त्याचप्रमाणे=thus:त्याचप्रमाणे | E लेखकाला=writer+DATIVE | S संयम=patience | V [ लागतो=need:लागणे ] .
      also: E2 L2 S2 V2 , (L E) S V
      not: त्याचप्रमाणे > तर / तरी / तिथे @fixed-pair(ज्याप्रमाणे,त्याचप्रमाणे)
    drawing-a-parallel.2:
      say: L2 जसं=just-as:जसा@just-as-with(जसं) | S2 [ एखादं=INDEFINITE ] गाणं=song | O2 आठवणी=memory-recollection+PLURAL | V2 जागवू=evoke | V2b शकतं=can , | L तसाच=thus:तसा+EMPHASIS | S ओळखीचा=familiar वाससुद्धा=smell-noun+also | V [ जागवू=evoke | Vb शकतो=can ] .
      also: (L2 S2) O2 V2 V2b , L S V Vb
    drawing-a-parallel.3:
      say: L2 ज्याप्रमाणे=just-as@just-as-with(ज्याप्रमाणे) | S2 परजीवी=parasite | O2 झाडाला=tree+OBJECT | V2 कमकुवत=weaken करतात=weaken+PART , | L त्याचप्रमाणे=thus:त्याचप्रमाणे | S कपट=deceit | O मैत्रीला=friendship+OBJECT | V कमकुवत=weaken करतं=weaken+PART .
      also: (L2 S2 O2) V2 , L (S O) V
      not: ज्याप्रमाणे > जर / जरी / कशाप्रमाणे @fixed-pair(ज्याप्रमाणे,त्याचप्रमाणे)
    drawing-a-parallel.4:
      say: L2 जशी=just-as:जसा@just-as-with(जशी) | S2 मी=i | M2 [ माझ्या=my ] आधीच्या_अधिकाऱ्याकडून=predecessor+from | V2 शिकले=learn+PAST , | L तसेच=thus:तसा+EMPHASIS | S तुम्ही=you:तुम्ही | M माझ्याकडून=i+from | V शिकाल=learn+FUTURE .
      also: (L2 S2 M2) V2 , L (S M) V
      not: तसेच > कसेच / तरी / तिथेच @fixed-pair(जसा,तसा)
    drawing-a-parallel.5:
      say: L2 ज्याप्रमाणे=just-as@just-as-with(ज्याप्रमाणे) | S2 रोपं=plant+PLURAL | O2 प्रकाशावर=light+on | V2 अवलंबून=rely असतात=rely+PART , | L त्याचप्रमाणे=thus:त्याचप्रमाणे | S मुलं=child+PLURAL | M दिलाशासाठी=reassurance+for | O आईवडिलांवर=parent+on | V अवलंबून=rely असतात=rely+PART .
      also: (L2 S2) O2 V2 , L (S M O) V
    story.1:
      say: S टॉमची=tom+of नवी=new शिकाऊ_मदतनीस=apprentice | O जळलेल्या=burn-intransitive>burn सॉसकडे=sauce+at | M अशी=thus | V एकटक=stare पाहत=stare+PART होती=AUXILIARY+PAST , | L2 जणू=as-if | S2 जगच=world+EMPHASIS | V2 संपलं=end-verb होतं=AUXILIARY+PAST .
    story.2:
      say: L2 ज्याप्रमाणे=just-as | S2 मूल=child | M2 पडत_पडत=fall | O2 चालायला=walk | V2 शिकतं=learn , | L त्याचप्रमाणे=thus:त्याचप्रमाणे | S स्वयंपाकी=cook-noun | M चुकांमधून=mistake+PLURAL+through | V शिकतो=learn .
    story.3:
      say: S त्याने=he+ERGATIVE | O एक=INDEFINITE काळाकुट्ट=black+completely तवा=frying-pan | V बाहेर=take-out काढला=take-out+PART+PAST | L2 आणि=and | O2 तो=it | C3 एखादं=INDEFINITE मौल्यवान=precious रत्न=gem | V3 असल्यासारखा=be+as-if:सारखा | V2 धरला=hold+PAST .
      clauses: 2=main 3=under-2
    story.4:
      say: T स्वयंपाकी=cook-noun म्हणून=as:म्हणून माझ्या=my पहिल्याच=first+EMPHASIS दिवशी=day+on | S मी=i | O हा=this | V जाळला=burn+PAST | L2 आणि=and | E2 अग्निशमन_जवानांना=firefighter+PLURAL+DATIVE | T2 दोनदा=twice | V2 यावं=come | V2b लागलं=must+PAST .
      clauses: 2=main
    story.5:
      say: S तिने=she+ERGATIVE | V3 हसून=laugh+CONVERB | T पुन्हा=again | V सुरुवात=begin केली=begin+PART+PAST | L2 आणि=and | T2 आता=now | P2 शेगडीच्या=stove+of वर=over | S2 दोन=two काळे=black तवे=frying-pan+PLURAL | V2 टांगलेले=hang आहेत=AUXILIARY .
      clauses: 2=main
  questions:
    - शिकाऊ मदतनीस नाराज का होती? | तिच्याकडून सॉस जळला होता. | तिच्याकडून ताटली फुटली होती. | टॉम तिच्यावर ओरडला होता.
    - जुना तवा कोणी खराब केला होता? | टॉमने. | उमरने. | नीनाने.

degrees:
  title: कमी-अधिक
  patterns:
    even-less-likely:
      name: आणखी अशक्य गोष्ट निकालात काढणे
      shape: … तर सोडाच , S O+सुद्धा V नाही
      notes: let-alone-with(सोडाच) let-alone-with(दूरच)
      forms:
        - जेवण बनवणे → जेवण बनवणं तर सोडाच
        - घर → घर तर दूरच
    correcting-an-impression:
      name: चुकीचा समज दुरुस्त करणे
      shape:
        - V+णं तर दूरच , उलट S V
        - S C कमी आणि C जास्त आहे
      notes: far-from-with(उलट) not-so-much-with(जास्त)
  sentences:
    even-less-likely.1:
      say: S2@emphasis-first साग्रसंगीत=elaborate जेवण=meal>dinner बनवणं=make+VERBAL_NOUN>prepare | V2 [ तर=CONTRAST ] सोडाच=let-alone@let-alone-with(सोडाच) , | E उमरला=omar+DATIVE | O अंडंसुद्धा=egg+even | M जेमतेम=barely | V उकडता=boil:उकडणे | Vb येतं=can:येणे .
      also:
        - S2 V2 , (E O M) V Vb
        - E (O M) V Vb , S2 V2
        - E S2 V2 , O M V Vb
      not: सोडाच > सोडतोच / सोडणेच / सोडलाच @fixed-expression(तर_सोडाच)
    even-less-likely.2:
      say: S2@emphasis-first संपूर्ण=whole पटकथा=screenplay | V2 [ तर=CONTRAST ] सोडाच=let-alone@let-alone-with(सोडाच) , | E मला=i+DATIVE | M सारांश=synopsis वाचायलासुद्धा=read+even | S वेळ=time | V नाही=be+not>have+not .
      also:
        - S2 V2 , M E S V
        - (E M) S V , S2 V2
        - E S2 V2 , M S V
    even-less-likely.3:
      say: S2@emphasis-first किनाऱ्यावरचं=waterfront+on घर=house | C2 [ तर=CONTRAST ] दूरच=far+EMPHASIS>let-alone@let-alone-with(दूरच) , | E आपल्याला=we:आपण+DATIVE | S उपनगरातला=suburban फ्लॅटसुद्धा=apartment+even | V परवडत=afford | X नाही=not .
      also:
        - S2 C2 , S E V X
        - (E S) V X , S2 C2
        - E S2 C2 , S V X
      not: दूरच > दूरचा / दुरून / दूरला @fixed-expression(तर_दूरच)
    even-less-likely.4:
      say: S2@emphasis-first हौशी=amateur [ माणूस=man ] | V2 [ तर=CONTRAST ] सोडाच=let-alone@let-alone-with(सोडाच) , | S व्यावसायिकसुद्धा=professional-noun+even | M इतक्या=so-degree>such अचूकतेने=precision+INSTRUMENTAL | V काम=work करू=work+PART | Vb शकणार=can+FUTURE | X नाही=not .
      also:
        - S2 V2 , M S V Vb X
        - S M V Vb X , S2 V2
      not: सोडाच > सोडतोच / सोडणेच / एकटाच @let-alone-with(सोडाच)
    even-less-likely.5:
      say: M2 [ आपल्या=own>his ] अक्षम्य=inexcusable वागणुकीबद्दल=behavior+about | S2 माफी=apologize मागणं=apologize+PART+VERBAL_NOUN | C2 [ तर=CONTRAST ] दूरच=far+EMPHASIS>let-alone@let-alone-with(दूरच) , | S त्याने=he+ERGATIVE | T कधी=ever>never | O पश्चात्तापसुद्धा=remorse+even | V दाखवला=show+PAST | X नाही=not .
      also:
        - M2 S2 C2 , (S T O) V X
        - S (T O) V X , M2 S2 C2
        - S2 C2 , S M2 T O V X
    correcting-an-impression.1:
      say: S2 वैरभावाने=hostile:वैरभावाने वागणं=act+VERBAL_NOUN>be | C2 [ तर=CONTRAST ] दूरच=far-from , | L [ उलट=but-rather:उलट@far-from-with(उलट) ] | S गावकऱ्यांनी=villager+PLURAL+ERGATIVE | O आम्हाला=we+OBJECT | M आपल्याबरोबर=self:आपण+with>share जेवायला=dine>meal | V बोलावलं=invite+PAST .
      also:
        - S2 C2 , L (S O) M V
        - S S2 C2 , L O M V
      not: वागणं > वागतात / वागून / वागू @form-needed(VERBAL_NOUN)
    correcting-an-impression.2:
      say: S या=this अंगठीचं=ring+of मूल्य=value | C आर्थिक=financial कमी=less | Cb [ आणि=and ] भावनिक=sentimental जास्त=more@not-so-much-with(जास्त) | V आहे=be .
      also:
        - या अंगठीचं मूल्य भावनिक जास्त आणि आर्थिक कमी आहे.
        - या अंगठीचं आर्थिक मूल्य कमी आणि भावनिक जास्त आहे.
        - या अंगठीचं मूल्य कमी आर्थिक आणि जास्त भावनिक आहे.
        - या अंगठीचं मूल्य आर्थिक कमी आहे आणि भावनिक जास्त.
        - या अंगठीचं भावनिक मूल्य जास्त आणि आर्थिक कमी आहे.
      not: जास्त > पेक्षा / जितकं / सर्वात @not-so-much-with(जास्त)
    correcting-an-impression.3:
      say: S2 वेळ=time वाचवणं=save-economize+VERBAL_NOUN | C2 [ तर=CONTRAST ] दूरच=far-from , | L [ उलट=but-rather:उलट@far-from-with(उलट) ] | S या=this+PLURAL लालफितीच्या=bureaucratic प्रक्रिया=procedure | O आमचं=our काम=work-noun | M प्रचंड=enormously | V किचकट=complicate करतात=complicate+PART .
      also:
        - S2 C2 , S L O M V
        - S S2 C2 , L O M V
      not: दूरच > दुरून / दूरचा / दूरला @fixed-expression(तर_दूरच)
    correcting-an-impression.4:
      say: P तिच्या=her यशात=success+in | M नशिबापेक्षा=luck+than@not-so-much-with(पेक्षा) | S प्रामाणिक=conscientious कामाचा=work-noun+of वाटा=part:वाटा | C जास्त=more>much | V आहे=be>come .
      also:
        - M P S C V
        - M S P C V
        - तिच्या यशात नशिबापेक्षा प्रामाणिक कामाचा जास्त वाटा आहे.
    correcting-an-impression.5:
      say: S2 उथळ=superficial असणं=be+VERBAL_NOUN | C2 [ तर=CONTRAST ] दूरच=far-from , | L [ उलट=but-rather:उलट@far-from-with(उलट) ] | S तुमचं=your:तुमचा पुस्तक=book | M अन्यायाबद्दल=injustice+about | O गहन=profound प्रश्न=question | V उपस्थित=raise-question करतं=raise-question+PART .
      also:
        - S2 C2 , (L S M) O V
        - S S2 C2 , L M O V
    story.1:
      say: T आपल्या=own>her पहिल्या=first जाहीर=public:जाहीर व्याख्यानाआधी=lecture+before | S2 झोप=sleep-noun>sleep | V2 तर=CONTRAST सोडाच=let-alone , | E नीनाला=nina+DATIVE | V निवांत=relax बसतासुद्धा=sit+even | Vb आलं=can:येणे+PAST | X नाही=not .
    story.2:
      say: E मला=i+DATIVE | M बोलण्यापेक्षा=speak+than | O त्या=that विक्षिप्त=eccentric प्राध्यापकांच्या=professor+of प्रश्नांचीच=question+PLURAL+of+EMPHASIS | S जास्त=more भीती=fear>afraid | V वाटते=feel>be .
    story.3:
      say: S प्राध्यापकांनी=professor+HONORIFIC+ERGATIVE | T व्याख्यानभर=lecture+throughout | V आठ्या=frown घातल्या=frown+PART+PAST | L2 आणि=and | T2 मग=then | O2 हात=hand | V2 वर=up>raise केला=do+PAST , | L3 तेव्हा=then:तेव्हा | S3 तिचा=her धीरच=patience:धीर+EMPHASIS>dismay | V3 खचला=sink-verb:खचणे+PAST>dismay .
      clauses: 2=main 3=main
    story.4:
      say: S2 तिच्या=her संशोधनावर=research+on टीका=criticize करणं=criticize+PART | C2 तर=CONTRAST दूरच=far-from , | L उलट=but-rather:उलट | S त्यांनी=he+HONORIFIC+ERGATIVE | O त्याला=it+OBJECT | C मर्मग्राही=insightful | V म्हटलं=call-name+PAST | L3 आणि=and | O3 एकत्र=together>collaborate काम=work करण्याचा=work+PART+of प्रस्ताव=proposal>offer | V3 ठेवला=put+PAST>offer .
      clauses: 3=main
    story.5:
      say: S2 त्यांचा=his+HONORIFIC चष्मा=glasses | P2 ट्रेनमध्ये=train+in | V2 राहिला=remain>leave-behind होता=AUXILIARY+PAST_PERFECT , | L फक्त=only म्हणूनच=so+EMPHASIS>because | S ते=he+HONORIFIC | V आठ्या=frown घालत=frown+PART होते=AUXILIARY+PAST .
  questions:
    - प्राध्यापकांनी कोणता प्रस्ताव ठेवला? | नीनाबरोबर काम करण्याचा. | तिचं व्याख्यान प्रकाशित करण्याचा. | तिच्या चुका सुधारण्याचा.
    - प्राध्यापक आठ्या का घालत होते? | त्यांच्याकडे चष्मा नव्हता. | त्यांना नीट ऐकू येत नव्हतं. | त्यांचं डोकं दुखत होतं.
