imagining:
  title: कल्पना
  patterns:
    unreal-condition:
      name: अलग हालात की कल्पना करना
      shape: अगर S V+ता , तो S V+ता
      notes: unreal-condition-with(अगर_…_होता) unreal-result-with(सीखती) fixed-pair(अगर,तो)
      forms: होता, होती, होते, होतीं
    making-wishes:
      name: ख्वाहिश जताना
      shape: काश S V+ता
      notes: wish-with(काश) verb-form-after(काश,CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 अगर=if | E2 मेरे=my>i पास=near | S2 ज़्यादा=more समय=time | V2 होता=be+CONDITIONAL>have@unreal-condition-with(होता) , | L तो=then:तो | S [ मैं=i ] | O एक=one और=other:और भाषा=language | V सीखती=learn+CONDITIONAL@unreal-result-with(सीखती) ।
      also:
        - ((L2 E2) S2 V2 , L S O V / S O V , L2 E2 S2 V2 L)
        - (E2 S2 V2 , L S O V / S O V , E2 S2 V2 L) ~L2
        - S O V , L2 E2 S2 V2 ~L
        - अगर मेरे पास ज़्यादा समय होता, तो मैं एक भाषा और सीखती।
        - मेरे पास ज़्यादा समय होता, तो मैं एक भाषा और सीखती।
        - अगर मेरे पास समय ज़्यादा होता, तो मैं एक और भाषा सीखती।
      not: होता > है / होगा @unreal-condition-with(होता) / होती @noun-gender(समय,MASCULINE)
    unreal-condition.2:
      say: L2 अगर=if | S2 तुम=you | C2 करोड़पति=millionaire | V2 होते=be+CONDITIONAL@unreal-condition-with(होते) , | L तो=then:तो | O क्या=what | V करते=do+CONDITIONAL ?
      also:
        - (S2 L2 C2 V2 , L O V / O V , L2 S2 C2 V2 L / L2 C2 V2 , L S2 O V / S2 O V , L2 C2 V2 L)
        - (S2 C2 V2 , L O V / C2 V2 , L S2 O V) ~L2
        - (S2 O V , L2 C2 V2 / O V , L2 S2 C2 V2) ~L
      not: करते > करोगे / करो / करते हो @unreal-result-with(करते)
    unreal-condition.3:
      say: L2 अगर=if | S2 हमारी=our तनख्वाह=salary | C2 ज़्यादा=more>high | V2 होती=be+CONDITIONAL@unreal-condition-with(होती) , | L तो=then:तो | S हम=we | O बड़ा=big फ़्लैट=apartment | V खरीदते=buy+CONDITIONAL ।
      also:
        - ((S2 L2) C2 V2 , L (S O) V / S O V , L2 S2 C2 V2 L)
        - (S2 C2 V2 , L S O V / S O V , S2 C2 V2 L) ~L2
        - S O V , L2 S2 C2 V2 ~L
        - L2 S2 C2 V2 , L O V ~S
    unreal-condition.4:
      say: L2 अगर=if | P2 इस=this सुरंग=tunnel में=in | S2 बेहतर=good:बेहतर रोशनी=lighting | V2 होती=be+CONDITIONAL>have@unreal-condition-with(होती) , | L तो=then:तो | S साइकिल_सवार=cyclist | C ज़्यादा=more सुरक्षित=safe | V महसूस=feel करते=do+CONDITIONAL ।
      also:
        - (P2 L2 S2 V2 , L S C V / S C V , L2 P2 S2 V2 L)
        - (P2 S2 V2 , L S C V / S C V , P2 S2 V2 L) ~L2
        - S C V , L2 P2 S2 V2 ~L
        - अगर इस सुरंग में रोशनी बेहतर होती, तो साइकिल सवार ज़्यादा सुरक्षित महसूस करते।
        - इस सुरंग में रोशनी बेहतर होती, तो साइकिल सवार ज़्यादा सुरक्षित महसूस करते।
        - साइकिल सवार ज़्यादा सुरक्षित महसूस करते, अगर इस सुरंग में रोशनी बेहतर होती।
    unreal-condition.5:
      say: L2 अगर=if | S2 मधुमक्खियाँ=bee | V2 गायब=disappear हो=be जातीं=CONDITIONAL@unreal-condition-with(हो_जातीं) , | L तो=then:तो | S पौधों=plant की=of कई=several>many प्रजातियाँ=species | V नहीं=not बचतीं=survive+CONDITIONAL ।
      also:
        - (S2 L2 V2 , L S V / S V , L2 S2 V2 L)
        - (S2 V2 , L S V / S V , S2 V2 L) ~L2
        - S V , L2 S2 V2 ~L
        - अगर मधुमक्खियाँ गायब हो जातीं, तो कई पौधों की प्रजातियाँ नहीं बचतीं।
        - मधुमक्खियाँ गायब हो जातीं, तो कई पौधों की प्रजातियाँ नहीं बचतीं।
      not: जातीं > जाएँगी @unreal-condition-with(हो_जातीं) / जाते / जाता @noun-gender(मधुमक्खी,FEMININE)
    making-wishes.1:
      say: X काश=wish:काश@wish-with(काश) | T सुबह=morning | E मुझमें=i+in | S ज़्यादा=more ऊर्जा=energy | V होती=be+CONDITIONAL>have ।
      also:
        - X E T S V
        - काश सुबह मुझमें ऊर्जा ज़्यादा होती।
        - काश मुझमें सुबह ऊर्जा ज़्यादा होती।
      not: होती > है / होगी @verb-form-after(काश,CONDITIONAL) / होता @noun-gender(ऊर्जा,FEMININE)
    making-wishes.2:
      say: X काश=wish:काश@wish-with(काश) | S मेरी=my रूममेट=roommate | M इतनी=so-degree ज़ोर_से=loudly | V खर्राटे=snore न=not:न लेती=take+CONDITIONAL ।
      also: काश मेरी रूममेट खर्राटे इतनी ज़ोर से न लेती।
      not: लेती > लेगी / लेती है / लेना @verb-form-after(काश,CONDITIONAL)
    making-wishes.3:
      say: S सारा=sara | V सोचती=think>wish है=AUXILIARY | L2 [ कि=that-clause ] | X2 काश=wish:काश@wish-with(काश) | P2 अस्पताल=hospital में=in>at | S2 उसका=her शेड्यूल=schedule | C2 ज़्यादा=more लचीला=flexible | V2 होता=be+CONDITIONAL ।
      clauses: 2=O
      also: S V (L2 X2) (S2 P2) C2 V2
    making-wishes.4:
      say: X काश=wish:काश@wish-with(काश) | S तुम=you [ भी=also ] | M हमारे=our>we साथ=with | O यह=this इंद्रधनुष=rainbow | V देख=see सकते=can+CONDITIONAL ।
      also: X (S M O) V
      not: सकते > सकोगे / सकते हो / सकना @verb-form-after(काश,CONDITIONAL)
    making-wishes.5:
      say: X [ क्या=QUESTION ] | S आप=you:आप | T कभी=ever | V सोचती=think>wish हैं=AUXILIARY | L2 [ कि=that-clause ] | X2 काश=wish:काश@wish-with(काश) | S2 आप=you:आप | P2 [ किसी=some:कोई ] शांत=quiet उपनगर=suburb में=in | V2 रहतीं=live+CONDITIONAL ?
      clauses: 2=O
      also:
        - ((X S T) V / (S T) V X) L2 X2 S2 P2 V2
        - (X S T) V L2 X2 P2 V2 ~S2
    story.1:
      say: S थका_हुआ=tired और=and उदास=gloomy टॉम=tom | P अपनी=own>his गरम=hot रसोई=kitchen में=in | O आलू=potato | V छील=peel रहा=PROGRESSIVE है=AUXILIARY ।
    story.2:
      say: X काश=wish:काश | E मेरे=my>i पास=near | M रेस्टोरेंट=restaurant के_बजाय=instead-of | S एक=INDEFINITE नौका=yacht | V होती=be+CONDITIONAL>have ।
    story.3:
      say: L2 अगर=if | E2 तुम्हारे=your>you पास=near | S2 नौका=yacht | V2 होती=be+CONDITIONAL>have , | L तो=then:तो | S तुम=you | T पूरे=whole>all दिन=day | O क्या=what | V करते=do+CONDITIONAL ?
    story.4:
      say: S मैं=i | M नौका=yacht>sail से=by | P किसी=some:कोई टापू=island पर=on>to | V जाता=go+CONDITIONAL>sail | L2 और=and | R2 गाँववालों=villager के_लिए=for | O2 मछली=fish का=of शोरबा=stew | V2 पकाता=cook+CONDITIONAL ।
      clauses: 2=main
    story.5:
      say: X बधाई_हो=congratulations , | S तुमने=you+ERGATIVE | T अभी-अभी=just | O एक=one और=other:और रेस्टोरेंट=restaurant | V खोल=open लिया=PERFECTIVE !
  questions:
    - सपने देखते हुए टॉम क्या कर रहा है? | आलू छील रहा है। | बर्तन धो रहा है। | ब्रेड बना रहा है।
    - टॉम टापू पर क्या करता? | लोगों के लिए खाना पकाता। | समुद्र तट पर सोता। | घर बनाता।

regrets:
  title: पछतावे
  patterns:
    unreal-past:
      name: अलग अतीत की कल्पना करना
      shape: अगर S V+आ होता , तो S V+ता
      notes: unreal-past-with(निकली_होती) unreal-result-with(पकड़_लेती)
      forms: किया होता, की होती, किए होते
    past-mistakes:
      name: क्या करना चाहिए था
      shape: E को O V+ना चाहिए था
      notes: should-have-with(चाहिए_था) verb-agrees-with-object
      forms: पढ़ना चाहिए था, लेनी चाहिए थी
  sentences:
    unreal-past.1:
      say: L2 अगर=if | S2 मैं=i | T2 जल्दी=early | V2 निकली=leave होती=CONDITIONAL@unreal-past-with(निकली_होती) , | L तो=then:तो | O ट्रेन=train | V पकड़=catch-transport लेती=CONDITIONAL ।
      also:
        - (S2 (L2 T2) V2 , L O V / L2 T2 V2 , L S2 O V / S2 O V , L2 T2 V2 L / O V , L2 S2 T2 V2 L)
        - (S2 T2 V2 , L O V / T2 V2 , L S2 O V / S2 O V , T2 V2 L) ~L2
        - (S2 O V , L2 T2 V2 / O V , L2 S2 T2 V2) ~L
      not: निकली होती > निकली हूँ / निकलूँगी @unreal-past-with(निकली_होती) / निकला होती @verb-agrees-gender
    unreal-past.2:
      say: L2 अगर=if | S2 तुमने=you+ERGATIVE | O2 रेसिपी=recipe का=of | V2 पालन=follow:पालन_करना किया=do होता=CONDITIONAL@unreal-past-with(किया_होता) , | L तो=then:तो | S पैनकेक=pancake | X नहीं=not | V जलते=burn-intransitive+CONDITIONAL ।
      also:
        - ((L2 S2) O2 V2 , L S (X V) / S X V , L2 S2 O2 V2 L)
        - (S2 O2 V2 , L S (X V) / S X V , S2 O2 V2 L) ~L2
        - S X V , L2 S2 O2 V2 ~L
      not: किया होता > किया होगा / करता होता @unreal-past-with(किया_होता) / किया होते @verb-agrees-with-object
    unreal-past.3:
      say: L2 अगर=if | S2 [ हमने=we+ERGATIVE ] | O2 दूसरा=other रास्ता=route | V2 चुना=choose होता=CONDITIONAL@unreal-past-with(चुना_होता) , | L तो=then:तो | S [ हम=we ] | T जल्दी=soon | V पहुँच=arrive जाते=CONDITIONAL ।
      also:
        - (S2 L2 O2 V2 , L S T V / S T V , L2 S2 O2 V2 L)
        - (S2 O2 V2 , L S T V / S T V , S2 O2 V2 L) ~L2
        - S T V , L2 S2 O2 V2 ~L
    unreal-past.4:
      say: L2 अगर=if | S2 हेलिकॉप्टर=helicopter | V2 न=not:न आया=come होता=CONDITIONAL@unreal-past-with(आया_होता) , | L तो=then:तो | S नाविक=sailor | V डूब=drown जाते=CONDITIONAL ।
      also:
        - (S2 L2 V2 , L S V / S V , L2 S2 V2 L)
        - (S2 V2 , L S V / S V , S2 V2 L) ~L2
        - S V , L2 S2 V2 ~L
      not: जाते > जाएँगे / जाते हैं / जाएँ @unreal-result-with(डूब_जाते)
    unreal-past.5:
      say: L2 अगर=if | S2 [ उसके=her ] मालिक=employer ने=ERGATIVE | R2 उसे=she+DATIVE | O2 ज़्यादा=more पैसे=money | V2 दिए=give>pay होते=CONDITIONAL@unreal-past-with(दिए_होते) , | L तो=then:तो | X [ क्या=QUESTION ] | S वह=she | V इस्तीफ़ा=resign देती=give+CONDITIONAL ?
      also:
        - ((L2 S2 R2) O2 V2 , L ((X S) V / S V X) / X S V , L2 S2 R2 O2 V2 L)
        - (S2 R2) O2 V2 , L (X S V / S V X) ~L2
        - (X S V / S V X) , L2 (S2 R2) O2 V2 ~L
    past-mistakes.1:
      say: E मुझे=i+DATIVE | O अनुबंध=contract | M ज़्यादा=more ध्यान_से=carefully | V पढ़ना=read+INFINITIVE | Vb चाहिए=should था=PAST@should-have-with(चाहिए_था) ।
      also: (E M O / O E M) V Vb
      not: पढ़ना > पढ़ा / पढ़ता / पढ़ @verb-form-before(चाहिए,INFINITIVE)
    past-mistakes.2:
      say: O2 यह=this दवा=medication | V2 लेने=take-medicine+INFINITIVE | L2 से_पहले=before | E आपको=you:आप+DATIVE | O डॉक्टर=doctor से=from | V सलाह=consult लेनी=take+INFINITIVE | Vb चाहिए=should थी=PAST@should-have-with(चाहिए_थी) ।
      also:
        - E O2 V2 L2 O V Vb
        - E O O2 V2 L2 V Vb
        - आपको डॉक्टर से सलाह यह दवा लेने से पहले लेनी चाहिए थी।
      not: थी > था / थे @verb-agrees-with-object / होती @should-have-with(चाहिए_थी)
    past-mistakes.3:
      say: E हमें=we+DATIVE | O अपनी=own>our सारी=all:सारा बचत=savings | M फ़र्नीचर=furniture पर=on | V खर्च=spend नहीं=not करनी=do+INFINITIVE | Vb चाहिए=should थी=PAST@should-have-with(चाहिए_थी) ।
      also:
        - (E O M) V Vb
        - हमें अपनी सारी बचत फ़र्नीचर पर नहीं खर्च करनी चाहिए थी।
      not: हमें > हम / हमारा / हमसे @experiencer-case(DATIVE)
    past-mistakes.4:
      say: E निर्माता=manufacturer को=DATIVE | M खराब=faulty तारों=cable के_बारे_में=about | O ग्राहकों=customer को=OBJECT | V आगाह=warn करना=do+INFINITIVE | Vb चाहिए=should था=PAST@should-have-with(चाहिए_था) ।
      also: (E O M / M E O) V Vb
    past-mistakes.5:
      say: X [ क्या=QUESTION ] | E मुझे=i+DATIVE | O उनकी=her:उनका आलोचना=criticism का=of जवाब=respond | M ज़्यादा=more शांति_से=calmly | V देना=give+INFINITIVE>respond | Vb चाहिए=should था=PAST@should-have-with(चाहिए_था) ?
      also:
        - (X (E M O / O E M) V Vb / E X (O M) V Vb / E (O M) V Vb X)
        - क्या मुझे उनकी आलोचना का ज़्यादा शांति से जवाब देना चाहिए था?
        - मुझे उनकी आलोचना का ज़्यादा शांति से जवाब देना चाहिए था क्या?
    story.1:
      say: S सिल्वा_जी=mr-silva | P लंबी=long यात्रा=trip से=from | V लौटते=return हैं=AUXILIARY | L2 और=and | O2 अपना=own>his बगीचा=garden | C2 खरपतवार=weed से=with:से भरा=full | V2 पाते=find हैं=AUXILIARY ।
      clauses: 2=main
    story.2:
      say: X माफ़_कीजिए=sorry , | E मुझे=i+DATIVE | O आपके=your:आपका बगीचे=garden की=of | V अनदेखी=neglect नहीं=not करनी=do+INFINITIVE | Vb चाहिए=should थी=PAST ।
    story.3:
      say: T फिर=then | E उन्हें=they+DATIVE | P झाड़ियों=hedge के_पीछे=behind | S एक=INDEFINITE बहुत_बड़ा=enormous कद्दू=pumpkin | V मिलता=find:मिलना>discover है=AUXILIARY ।
    story.4:
      say: L2 अगर=if | S2 मैं=i | P2 यहाँ=here | V2 होता=be+CONDITIONAL , | L तो=then:तो | M खरपतवार=weed के_साथ=with | O यह=this पौधा=plant भी=also | V उखाड़=remove:उखाड़ना देता=CONDITIONAL ।
    story.5:
      say: S कद्दू=pumpkin | O इनाम=prize | V जीतता=win है=AUXILIARY , | L2 और=and | T2 अब=now | S2 उमर=omar | M2 गर्व_से=proudly | O2 खुद=self को=OBJECT | C2 माली=gardener | V2 कहता=call-name है=AUXILIARY ।
      clauses: 2=main
  questions:
    - कद्दू कहाँ उगा है? | झाड़ियों के पीछे। | फाटक के पास। | बेंच के नीचे।
    - कद्दू का पौधा क्यों बच गया? | उमर ने बगीचे की अनदेखी की। | उमर ने उसे रोज़ पानी दिया। | सिल्वा जी ने उसे ढक दिया था।

getting-things-done:
  title: काम करवाना
  patterns:
    having-things-done:
      name: किसी से कोई काम करवाना
      shape: S ने O V+वाया
      notes: have-done-with(करवाना) verb-agrees-with-object
      forms:
        - करना → करवाना
        - छापना → छपवाना
    making-and-letting:
      name: किसी से कुछ कराना या करने देना
      shape:
        - S ने E से O V+वाया
        - S R को O V+ने देता है
      notes: causative-with(बदलवाना) permission-with(देना) verb-form-before(देना,OBLIQUE)
  sentences:
    having-things-done.1:
      say: S मैंने=i+ERGATIVE | O अपना=own>my लैपटॉप=laptop | P बाज़ार=market के_पास=near [ एक=INDEFINITE ] दुकान=store पर=at | V ठीक=repair करवाया=do:करवाना+CAUSATIVE@have-done-with(करवाना) ।
      also: (S O P) V
      not: करवाया > करवाई @verb-agrees-with-object / हुआ @have-done-with(करवाना) / करवाता @form-needed(PERFECTIVE)
    having-things-done.2:
      say: S हम=we | T अगले=next हफ़्ते=week | O रसोई=kitchen की=of छत=ceiling | V पेंट=paint करवा=do:करवाना+CAUSATIVE@have-done-with(करवाना) रहे=PROGRESSIVE हैं=AUXILIARY ।
      also: (S T O) V
    having-things-done.3:
      say: S [ मैं=i ] | O अपने=own>my डिप्लोमा=diploma का=of अंग्रेज़ी=english में=into अनुवाद=translate | P कहाँ=where | V करवा=do:करवाना+CAUSATIVE@have-done-with(करवाना) सकती=can हूँ=AUXILIARY ?
      also:
        - (O S P / S P O) V
        - मैं अपने डिप्लोमा का अनुवाद अंग्रेज़ी में कहाँ करवा सकती हूँ?
        - मैं अंग्रेज़ी में अपने डिप्लोमा का अनुवाद कहाँ करवा सकती हूँ?
        - अपने डिप्लोमा का अनुवाद मैं अंग्रेज़ी में कहाँ करवा सकती हूँ?
        - मैं अपने डिप्लोमा का अंग्रेज़ी अनुवाद कहाँ करवा सकती हूँ?
        - अपने डिप्लोमा का अंग्रेज़ी अनुवाद मैं कहाँ करवा सकती हूँ?
    having-things-done.4:
      say: E आपको=you:आप+DATIVE | T सर्दियों=winter से_पहले=before | O [ अपनी=own>your ] चिमनी=chimney | V साफ़=clean-verb करवानी=do:करवाना+CAUSATIVE@have-done-with(करवाना) चाहिए=should ।
      also: (E T O) V
      not: करवानी > करवा / करवाई @verb-form-before(चाहिए,INFINITIVE) / होनी @have-done-with(करवाना)
    having-things-done.5:
      say: S नोवाक_मैडम=ms-novak ने=ERGATIVE | M सम्मेलन=conference के_लिए=for | O नए=new ब्रोशर=brochure | V छपवाए=print:छपवाना+CAUSATIVE@have-done-with(छपवाना) ।
      also: (S M O) V
      not: छपवाए > छपे @have-done-with(छपवाना) / छपवाई / छपवाया @verb-agrees-with-object
    making-and-letting.1:
      say: S ग्राहक=client ने=ERGATIVE | E@doer-before-verb हमसे=we+by | T तीन=three बार=time-occasion | O डिज़ाइन=design | V बदलवाया=change:बदलवाना+CAUSATIVE@causative-with(बदलवाना) ।
      also: (S E T O) V
      not: हमसे > हम / हमने / हममें @verb-takes-preposition(बदलवाना,से)
    making-and-letting.2:
      say: S मेरी=my मकान_मालकिन=landlady | R मुझे=i+DATIVE | P तहखाने=cellar में=in | O [ अपनी=own>my ] साइकिल=bicycle | V रखने=keep-store+INFINITIVE | Vb देती=let:देना@permission-with(देना) हैं=AUXILIARY ।
      also: (S (R P O) / R S (P O)) V Vb
      not: रखने > रखना @verb-form-before(देना,OBLIQUE) / रखती / रखूँ @verb-form-before(देना,INFINITIVE)
    making-and-letting.3:
      say: S यह=this धुन=melody | R मुझे=i+DATIVE | T हमेशा=always | O [ मेरी=my ] पत्नी=wife की=of | V याद=memory-recollection>think दिलाती=give:दिलाना+CAUSATIVE@causative-with(याद_दिलाना) है=AUXILIARY ।
      also:
        - (S R T) O V
        - (S R) O T V
        - यह धुन मुझे मेरी पत्नी की याद हमेशा दिलाती है।
    making-and-letting.4:
      say: X [ कृपया=please ] | R अपने=own>your कुत्ते=dog को=to | O कालीन=rug | Xb मत=not:मत | V चबाने=chew+INFINITIVE | Vb दो=let:देना+IMPERATIVE@permission-with(देना) ।
      also: (X (R O) (Xb V) Vb / R X O (Xb V) Vb / R O (Xb V) Vb , X)
      not: चबाने > चबाना @verb-form-before(देना,OBLIQUE) / चबाओ / चबाता @verb-form-before(देना,INFINITIVE)
    making-and-letting.5:
      say: S सारा=sara और=and उमर=omar ने=ERGATIVE | T कल=yesterday | R अपनी=own>their बेटी=daughter को=to | O केक=cake | V सजाने=decorate+INFINITIVE | Vb दिया=let:देना@permission-with(देना) ।
      also:
        - ((S T) (R O) / S R T O) V Vb
        - उमर और सारा ने कल अपनी बेटी को केक सजाने दिया।
        - कल उमर और सारा ने अपनी बेटी को केक सजाने दिया।
        - उमर और सारा ने अपनी बेटी को कल केक सजाने दिया।
    story.1:
      say: S उमर=omar | M स्कूल=school के=of कॉन्सर्ट=concert के_लिए=for | O अपना=own>his इकलौता=only-adj सूट=suit | V धुलवाता=wash:धुलवाना+CAUSATIVE>clean-verb है=AUXILIARY ।
    story.2:
      say: V2 निकलने=leave+INFINITIVE | L2 से_पहले=before | S वह=he | R बेटी=daughter को=to | P अपनी=own>his गोद=lap में=in>on | O चेरी=cherry | V खाने=eat+INFINITIVE | Vb देता=let:देना है=AUXILIARY ।
    story.3:
      say: P उसकी=his जैकेट=jacket पर=on | S लाल=red दाग=stain | V उभर=appear:उभरना आता=AUXILIARY है=AUXILIARY , | L2 और=and | S2 सारा=sara | O2 उसे=he | M2 बिना_हिले-डुले=still-motionless:बिना_हिले-डुले | V2 खड़ा=stand रखती=keep है=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: S वह=she | M इत्मीनान_से=calmly:इत्मीनान_से | P दाग=stain के_ऊपर=over | O एक=INDEFINITE ट्यूलिप=tulip | V पिन_से_लगा=pin-verb देती=AUXILIARY है=AUXILIARY ।
    story.5:
      say: P कॉन्सर्ट=concert में=in>at | S उसके=his सहकर्मी=colleague | V कहते=say हैं=AUXILIARY | L2 कि=that-clause | S2 वह=he | C2 इतना=so-degree सजीला=elegant | T2 पहले=earlier कभी_नहीं=never | V2 दिखा=look-seem ।
      clauses: 2=O
  questions:
    - दाग किससे लगता है? | चेरी से। | टमाटर के सूप से। | लाल पेंट से।
    - सारा समस्या कैसे सुलझाती है? | वह दाग छिपा देती है। | वह जैकेट धो देती है। | वह सूट उधार लेती है।

cause-and-effect:
  title: कारण और असर
  patterns:
    degree-and-result:
      name: बताना कि असर कितना गहरा है
      shape: S इतना C था कि S V
      notes: degree-result-with(इतना_…_कि) adjective-agrees
      forms: इतना, इतनी, इतने
    growing-together:
      name: दो चीज़ें जो साथ-साथ बदलती हैं
      shape: S जितना M V , उतना ही M V
      notes: the-more-with(जितना,उतना) fixed-pair(जितना,उतना)
  sentences:
    degree-and-result.1:
      say: P सूप=soup में=in | S इतना=so-degree@degree-result-with(इतना_…_कि) नमक=salt>salty | V था=be+PAST | L2 कि=that-clause | S2 कोई=someone>nobody | O2 [ उसे=it ] | X2 नहीं=not>nobody | V2 खा=eat+STEM | V2b सका=can ।
      also:
        - P S V L2 (S2 O2) (X2 V2) V2b
        - सूप में नमक इतना था कि कोई उसे खा नहीं सका।
        - सूप में नमक इतना था कि कोई उसे नहीं खा सका।
        - सूप में नमक इतना था कि उसे कोई खा नहीं सका।
        - सूप में नमक इतना था कि उसे कोई नहीं खा सका।
      not: इतना > बहुत / जितना / कितना @degree-result-with(इतना_…_कि)
    degree-and-result.2:
      say: S कोहरा=fog | C इतना=so-degree@degree-result-with(इतना_…_कि) घना=dense | V था=be+PAST | L2 कि=that-clause | S2 हम=we | O2 पुल=bridge | X2 नहीं=not | V2 देख=see+STEM | V2b सके=can ।
      also: (S C) V L2 (S2 O2) (X2 V2) V2b
      not: कि > ताकि / जो @degree-result-with(इतना_…_कि) / की @word-for-this-sense(कि,की)
    degree-and-result.3:
      say: S वे=she:वे+HONORIFIC | M इतने=so-degree@degree-result-with(इतना_…_कि) आत्मविश्वास_से=confidently | V बोलीं=speak | L2 कि=that-clause | S2 निवेशकों=investor ने=ERGATIVE | O2 हर=every शब्द=word पर=on | V2 यकीन=believe कर=do लिया=PERFECTIVE ।
      also: S M V L2 O2 S2 V2
    degree-and-result.4:
      say: S दिन=day | C इतना=so-degree>such@degree-result-with(इतना_…_कि) थकाऊ=exhausting | V था=be+PAST | L2 कि=that-clause | S2 मैं=i | T2 रात_के_खाने=dinner के_दौरान=during>at [ ही=EMPHASIS ] | V2 सो=fall-asleep गई=PERFECTIVE ।
      also:
        - (S C) V L2 (S2 T2) V2
        - दिन इतना थकाऊ था कि मैं रात के खाने के दौरान सो ही गई।
    degree-and-result.5:
      say: S इतने=so-degree+many@degree-result-with(इतना_…_कि) उम्मीदवार=candidate | V थे=exist+PAST | L2 कि=that-clause | S2 इंटरव्यू=job-interview | T2 पूरे=whole>all हफ़्ते=week | V2 चले=last-verb ।
      also:
        - S V L2 T2 S2 V2
        - उम्मीदवार इतने थे कि इंटरव्यू पूरे हफ़्ते चले।
        - उम्मीदवार इतने थे कि पूरे हफ़्ते इंटरव्यू चले।
      not: इतने > इतना @word-agrees-with(इतने,उम्मीदवार) / जितने / बहुत @degree-result-with(इतना_…_कि)
    growing-together.1:
      say: S2 मैं=i | M2 जितना=as:जितना@the-more-with(जितना,उतना) [ ज़्यादा=more ] | V2 अभ्यास=practice-verb करती=do हूँ=AUXILIARY , | M उतने=so-degree:उतना>more [ ही=EMPHASIS ] आत्मविश्वास_से=confidently | V बोलती=speak हूँ=AUXILIARY ।
      also:
        - M2 S2 V2 , M V
        - मैं जितना अभ्यास करती हूँ, उतने ही ज़्यादा आत्मविश्वास से बोलती हूँ।
        - जितना मैं अभ्यास करती हूँ, उतने ही ज़्यादा आत्मविश्वास से बोलती हूँ।
        - (M2 V2 , S2 M V / M2 V2 , M S2 V)
        - मैं अभ्यास जितना ज़्यादा करती हूँ, उतने ही आत्मविश्वास से बोलती हूँ।
        - जितना मैं ज़्यादा अभ्यास करती हूँ, उतने ही आत्मविश्वास से बोलती हूँ।
      not: जितना > कितना / इतना / उतना @the-more-with(जितना,उतना)
    growing-together.2:
      say: S2 कर्ज़=loan | C2 जितना=as:जितना@the-more-with(जितना,उतना) बड़ा=big | V2 होता=be है=AUXILIARY , | S मासिक=monthly किस्तें=payment:किस्त | C उतनी=so-degree:उतना [ ही=EMPHASIS ] ज़्यादा=more>high | V होती=be हैं=AUXILIARY ।
      also:
        - (S2 C2) V2 , (S C) V
        - (S2 C2) , (S C) ~V2 ~V
        - (S2 C2) , (S C) V ~V2
        - (S2 C2) V2 , (S C) ~V
      not: उतनी > कितनी / जितनी @the-more-with(जितना,उतना) / उतने @noun-gender(किस्त,FEMININE)
    growing-together.3:
      say: S2 आप=you:आप | O2 [ अपनी=own>your ] आँखें=eye | M2 जितना=as:जितना>more@the-more-with(जितना,उतना) | V2 मलेंगे=rub+FUTURE , | M उतनी=so-degree:उतना [ ही=EMPHASIS ] [ ज़्यादा=more ] | S खुजली=itch | V होगी=be+FUTURE>itch ।
      also:
        - (S2 O2 M2) V2 , (M S) V
        - आप अपनी आँखें जितना ज़्यादा मलेंगे, उतनी ही खुजली होगी।
        - आप जितना ज़्यादा अपनी आँखें मलेंगे, उतनी ही खुजली होगी।
        - जितना ज़्यादा आप अपनी आँखें मलेंगे, उतनी ही खुजली होगी।
    growing-together.4:
      say: S2 हम=we | M2 जितना=as:जितना@the-more-with(जितना,उतना) कम=less | O2 प्लास्टिक=plastic | V2 इस्तेमाल=use करेंगे=do+FUTURE , | R पर्यावरण=environment को=to | M उतना=so-degree:उतना [ ही=EMPHASIS ] कम=less | V नुकसान=harm-verb पहुँचाएँगे=harm-verb+PART+FUTURE ।
      also:
        - (S2 M2 O2) V2 , (R M) V
        - (M2 O2) V2 , (S2 R M) V
        - हम जितना कम प्लास्टिक इस्तेमाल करेंगे, उतना ही कम नुकसान पर्यावरण को पहुँचाएँगे।
        - हम जितना कम प्लास्टिक इस्तेमाल करेंगे, पर्यावरण को नुकसान उतना ही कम पहुँचाएँगे।
      not: उतना > कितना / जितना / सबसे @the-more-with(जितना,उतना)
    growing-together.5:
      say: S2 सूखा=drought | M2 जितना=as:जितना@the-more-with(जितना,उतना) लंबा=long>long-time | V2 चला=last-verb , | S गेहूँ=wheat | M उतना=so-degree:उतना>more [ ही=EMPHASIS ] | C महँगा=expensive | V होता=become:होना गया=DURATIVE ।
      also: (S2 M2) V2 , (S M C / M (S C)) V
    story.1:
      say: S सिल्वा_जी=mr-silva की=of बिल्ली=cat | P चीड़_के_पेड़=pine-tree पर=on | M इतनी=so-degree ऊपर=high-adv | V चढ़=climb जाती=AUXILIARY है=AUXILIARY | L2 कि=that-clause | S2 कोई=someone>nobody | P2 उस=it तक=to:तक | V2 नहीं=not पहुँच=reach पाता=manage:पाना>can ।
    story.2:
      say: S2 पड़ोसी=neighbor | M2 जितनी=as:जितना ज़ोर_से=loudly | V2 चिल्लाते=shout हैं=AUXILIARY , | S वह=it | P डाल=branch पर=on>along | M उतनी=so-degree:उतना ही=EMPHASIS दूर=far | V सरकती=crawl जाती=DURATIVE है=AUXILIARY ।
    story.3:
      say: S लियो=leo | P पेड़=tree पर=on | V चढ़ता=climb है=AUXILIARY , | L2 लेकिन=but | M2 इतना=so-degree | V2 डर=fear-verb>scared जाता=become:जाना है=AUXILIARY | L3 कि=that-clause | V3 हिल=move भी=even नहीं=not पाता=manage:पाना>can ।
      clauses: 2=main 3=under-2
    story.4:
      say: S बिल्ली=cat | V जम्हाई=yawn लेती=take है=AUXILIARY , | O2 उसे=he | V2 लाँघती=step-verb:लाँघना+over है=AUXILIARY | L3 और=and | M3 रात_के_खाने=dinner के_लिए=for | V3 नीचे=down उतर=descend जाती=AUXILIARY है=AUXILIARY ।
      clauses: 2=main 3=main
    story.5:
      say: S सिल्वा_जी=mr-silva | O सीढ़ी=ladder | V लाते=bring हैं=AUXILIARY | L2 और=and | V2 वादा=promise करते=do हैं=AUXILIARY | L3 कि=that-clause | R3 किसी=any पत्रकार=journalist को=to | V3 नहीं=not बताएँगे=tell+FUTURE ।
      clauses: 2=main 3=O2
  questions:
    - लियो हिल क्यों नहीं पाता? | वह डर जाता है। | उसे चोट लग जाती है। | उसका कोट अटक जाता है।
    - आखिर में सीढ़ी की ज़रूरत किसे पड़ती है? | लियो को। | बिल्ली को। | पड़ोसी के बच्चे को।

in-what-order:
  title: किस क्रम में
  patterns:
    earlier-past:
      name: उससे पहले क्या हो चुका था
      shape:
        - जब S V , तब तक S V चुका था
        - S ने O V+आ था
      notes: earlier-past-with(चुका_था) auxiliary-forms-tense(था,PAST\_PERFECT)
    time-limits:
      name: बताना कि कुछ कब शुरू या खत्म होता है
      shape:
        - जैसे ही S V , S V
        - जब तक S न V , तब तक S V
      notes: as-soon-as-with(जैसे_ही) until-with(जब_तक) empty-negative(जब_तक)
  sentences:
    earlier-past.1:
      say: L2 जब=when-link | S2 मैं=i | P2 दूतावास=embassy | V2 पहुँचा=reach , | T [ तब_तक=at-that-time:तब_तक>already ] | S वह=it | V बंद=close:बंद_होना हो=be चुका=already:चुकना था=PAST@earlier-past-with(चुका_था) ।
      also:
        - ((L2 S2) P2 V2 , (T S) V / S T V , L2 S2 P2 V2)
        - S T V , S2 L2 P2 V2
        - जब मैं पहुँचा, तब तक दूतावास बंद हो चुका था।
        - मैं जब पहुँचा, तब तक दूतावास बंद हो चुका था।
        - मैं दूतावास पहुँचा, तब तक वह बंद हो चुका था।
      not: हो चुका था > हो चुका है @earlier-past-with(चुका_था) / हुआ चुका था @verb-form-before(चुका,STEM) / हो चुकी था @verb-agrees-gender
    earlier-past.2:
      say: E मिया=mia को=DATIVE | V एहसास=realize हुआ=be+PAST | L2 कि=that-clause | S2 उसने=she+ERGATIVE | O2 ग्राहक=client का=of सवाल=question | V2 गलत=misunderstand समझा=understand था=PAST_PERFECT@earlier-past-with(था) ।
      clauses: 2=S
      also:
        - E V L2 O2 S2 V2
        - मिया को एहसास हुआ कि उसने ग्राहक का सवाल गलत समझा।
      not: समझा था > समझी थी / समझा थी @verb-agrees-with-object / समझता था @form-needed(PAST\_PERFECT)
    earlier-past.3:
      say: L2 जब=when-link | S2 प्लंबर=plumber | V2 आया=come>arrive , | T [ तब_तक=at-that-time:तब_तक>already ] | S हम=we | O रिसाव=leak-noun | V ठीक=fix कर=do चुके=already:चुकना थे=PAST@earlier-past-with(चुके_थे) ।
      also:
        - ((L2 S2) V2 , (T S O) V / (S T) O V , L2 S2 V2)
        - प्लंबर आया, तब तक हम रिसाव ठीक कर चुके थे।
      not: चुके थे > चुके हैं @earlier-past-with(चुके_थे) / चुका था / चुका थे @verb-agrees
    earlier-past.4:
      say: X [ क्या=QUESTION ] | O2 जीवविज्ञान=biology पढ़ना=study | V2 शुरू=start करने=do+INFINITIVE | L2 से_पहले=before | S तुमने=you+ERGATIVE | T कभी=ever | O माइक्रोस्कोप=microscope | V इस्तेमाल=use किया=do था=PAST_PERFECT@earlier-past-with(था) ?
      also:
        - ((X O2-V2-L2 S) T O V / (X O2-V2-L2) T S O V / (O2-V2-L2 S) T O V X)
        - ((X O2-V2-L2 S) O T V / X S T O2 V2 L2 O V / X S T O V , O2 V2 L2)
    earlier-past.5:
      say: S यात्री=passenger | C आगबबूला=furious | V थे=be+PAST , | L2 क्योंकि=because | S2 उनका=their सामान=belongings | V2 गायब=vanish हो=be गया=PERFECTIVE था=PAST_PERFECT@earlier-past-with(था) ।
      also:
        - L2 S2 V2 , S C V
        - यात्री आगबबूला थे, क्योंकि उनका सामान गायब था।
    time-limits.1:
      say: L2 जैसे_ही=as-soon-as@as-soon-as-with(जैसे_ही) | S2 सेमिनार=seminar | V2 खत्म=end-verb होगा=be+FUTURE , | S [ मैं=i ] | R तुम्हें=you+DATIVE | V फ़ोन=call करूँगी=do+FUTURE ।
      also:
        - ((L2 S2) V2 , S R V / S R V , L2 S2 V2)
        - ((L2 S2) V2 , R S V / S , L2 S2 V2 , R V / S R V , S2 L2 V2)
      not: जैसे_ही > कैसे_ही / ऐसे_ही / जैसा_ही @as-soon-as-with(जैसे_ही)
    time-limits.2:
      say: O मिश्रण=mixture [ को=OBJECT ] | M हल्के_हाथ_से=gently | T [ तब_तक=until:तब_तक ] | V चलाओ=stir+IMPERATIVE , | L2 जब_तक=until@until-with(जब_तक) | S2 [ वह=it ] | C2 एकसार=smooth | V2 न=not:न@empty-negative(जब_तक) हो=become:होना जाए=SUBJUNCTIVE ।
      also:
        - ((O M T) V , L2 S2 C2 V2 / L2 S2 C2 V2 , (O M T) V)
        - जब तक मिश्रण एकसार न हो जाए, तब तक हल्के हाथ से चलाओ।
      not: न हो जाए > मत हो जाए @word-for-this-sense(न,मत) / न हो जाना / न हो गया @form-needed(SUBJUNCTIVE)
    time-limits.3:
      say: L2 जैसे_ही=as-soon-as@as-soon-as-with(जैसे_ही) | S2 संगीत_संचालक=conductor | V2 [ सामने=appear ] आईं=come , | S दर्शक=audience | V तालियाँ=clap बजाने=clap+PART | Vb लगे=begin:लगना ।
      also: (S2 L2 V2 , S V Vb / S V Vb , L2 S2 V2)
    time-limits.4:
      say: L2 जब_तक=until@until-with(जब_तक) | E2 [ हमें=we+DATIVE ] | S2 भुगतान=payment | V2 नहीं=not@empty-negative(जब_तक) मिलता=receive:मिलना , | T [ तब_तक=until:तब_तक ] | S हम=we | O परियोजना=project | V शुरू=start नहीं=not कर=do सकते=can ।
      also:
        - ((L2 E2) S2 V2 , (T S O) V / (T S O) V , L2 E2 S2 V2)
        - जब तक हमें भुगतान नहीं मिलता, तब तक हम परियोजना नहीं शुरू कर सकते।
        - S2 L2 V2 , T S O V
      not: जब_तक > कब_तक / जब_से / अब_तक @fixed-pair(जब_तक,तब_तक)
    time-limits.5:
      say: S राहगीर=pedestrian | S2 सिग्नल=traffic-light [ के=of ] | C2 हरा=green | V2 होने=become:होना+INFINITIVE | L2 तक=until:तक@until-with(तक) | M धैर्य_से=patiently | V इंतज़ार=wait करते=do रहे=DURATIVE ।
      also: (S2 C2 V2 L2 S M / S M S2 C2 V2 L2) V
    story.1:
      say: S नीना=nina | O अपनी=own>her थीसिस=thesis पर=on | V काम=work करती=do रही=DURATIVE , | L2 जब_तक=until कि=that-clause | T2 भोर=dawn में=in>at | S2 उसका=her लैपटॉप=laptop | M2 अचानक=suddenly | V2 खराब=break-down नहीं=not हो=be गया=PERFECTIVE ।
    story.2:
      say: S उसने=she+ERGATIVE | T कभी=ever>never | O बैकअप=backup | V नहीं=not लिया=take>make था=PAST_PERFECT , | L2 इसलिए=so | S2 उसने=she+ERGATIVE | M2 रोते_हुए=cry>tear | R2 टॉम=tom को=to | V2 फ़ोन=call किया=do ।
      clauses: 2=main
    story.3:
      say: O2 खबर=news | V2 सुनते=hear+CONVERB ही=as-soon-as:ही | S वह=he | R नीना=nina>she के_लिए=for | O छपी_हुई=print:छपना कॉपी=copy | V ले_आया=bring ।
    story.4:
      say: S वह=she | V भूल=forget गई=PERFECTIVE थी=PAST_PERFECT | L2 कि=that-clause | S2 उसने=she+ERGATIVE | T2 रविवार=sunday को=on:को | R2 उसे=he+DATIVE | O2 मसौदा=draft | V2 भेजा=send था=PAST_PERFECT ।
      clauses: 2=O
    story.5:
      say: S मैं=i | V समझा=understand तो=EMPHASIS | O@focus-last कुछ_नहीं=nothing , | L2 लेकिन=but | O2 इसे=it:यह | R2 हर=every ग्राहक=customer को=to | M2 गर्व_से=proudly | V2 दिखा=show रहा=PROGRESSIVE हूँ=AUXILIARY !
      clauses: 2=main
  questions:
    - नीना क्या भूल गई थी? | कि टॉम के पास मसौदा है। | अपना पासवर्ड। | अपनी परीक्षा की तारीख।
    - टॉम थीसिस का क्या करता रहा है? | उसे ग्राहकों को दिखाता रहा है। | उसकी गलतियाँ सुधारता रहा है। | उस पर रेसिपी लिखता रहा है।

making-a-case:
  title: अपना पक्ष रखना
  patterns:
    adding-a-point:
      name: और भी दमदार बात जोड़ना
      shape: S न सिर्फ़ C है , बल्कि C भी है
      notes: not-only-with(न_सिर्फ़,बल्कि_…_भी) word-for-this-sense(बल्कि,लेकिन)
    one-or-none:
      name: दो में से एक, या कोई भी नहीं
      shape:
        - या तो … या …
        - न तो … न ही …
      notes: either-or-with(या_तो_…_या) neither-nor-with(न_तो_…_न_ही) single-negative(न)
  sentences:
    adding-a-point.1:
      say: S यह=this फ़्लैट=apartment | C न=not:न सिर्फ़=only@not-only-with(न_सिर्फ़,बल्कि_…_भी) आरामदेह=cozy | V [ है=be ] , | L2 बल्कि=but:बल्कि | C2 किफ़ायती=affordable भी=also | V2 है=be ।
      clauses: 2=main
      also:
        - यह फ़्लैट न सिर्फ़ किफ़ायती है, बल्कि आरामदेह भी है।
        - S C V2 , L2 C2
      not: बल्कि > ताकि / या / इसलिए @not-only-with(न_सिर्फ़,बल्कि_…_भी)
    adding-a-point.2:
      say: S सौर=solar ऊर्जा=energy | M कोयले=coal से=than | X न=not:न सिर्फ़=only@not-only-with(न_सिर्फ़,बल्कि_…_भी) | C [ ज़्यादा=more ] साफ़=clean | V [ है=be ] , | L2 बल्कि=but:बल्कि | C2 सस्ती=cheap भी=also | V2 है=be ।
      clauses: 2=main
      also:
        - (S X M C V , L2 C2 V2 / S X C V , L2 M C2 V2)
        - (M S X C V , L2 C2 V2 / S (M X) C V2 , L2 C2)
        - सौर ऊर्जा कोयले से न सिर्फ़ साफ़ है, बल्कि ज़्यादा सस्ती भी है।
        - सौर ऊर्जा न सिर्फ़ साफ़ है, बल्कि कोयले से ज़्यादा सस्ती भी है।
      not: सस्ती भी > भी सस्ती @word-before-word(सस्ती,भी) / सस्ता भी / सस्ते भी @noun-gender(ऊर्जा,FEMININE)
    adding-a-point.3:
      say: S आपने=you:आप+ERGATIVE | X न=not:न सिर्फ़=only@not-only-with(न_सिर्फ़,बल्कि_…_भी) | O समस्या=problem | V पहचानी=identify , | L2 बल्कि=but:बल्कि | O2 [ उसका=its ] हल=solution भी=also | V2 निकाला=find:निकालना ।
      clauses: 2=main
      also:
        - X S O V , L2 O2 V2
        - S O X V , L2 O2 V2
    adding-a-point.4:
      say: S टीके=vaccine | O न=not:न सिर्फ़=only@not-only-with(न_सिर्फ़,बल्कि_…_भी) हमारे=our बच्चों=child की=of , | Ob बल्कि=but:बल्कि पूरे=whole समाज=community की=of [ भी=also ] | V रक्षा=protect करते=do हैं=AUXILIARY ।
      also:
        - टीके न सिर्फ़ हमारे बच्चों की, बल्कि पूरे समाज की रक्षा भी करते हैं।
        - S O V , Ob
        - टीके न सिर्फ़ हमारे बच्चों, बल्कि पूरे समाज की भी रक्षा करते हैं।
    adding-a-point.5:
      say: S वह=she | C न=not:न सिर्फ़=only@not-only-with(न_सिर्फ़,बल्कि_…_भी) मेरी=my सहकर्मी=colleague | V [ है=be ] , | L2 बल्कि=but:बल्कि | C2 [ मेरी=my ] सबसे=most करीबी=close-adj दोस्त=friend भी=also | V2 है=be ।
      clauses: 2=main
      also:
        - S C V2 , L2 C2
        - वह मेरी न सिर्फ़ सहकर्मी है, बल्कि मेरी सबसे करीबी दोस्त भी है।
        - न सिर्फ़ वह मेरी सहकर्मी है, बल्कि मेरी सबसे करीबी दोस्त भी है।
      not: न सिर्फ़ > सिर्फ़ न / मत सिर्फ़ / न_तो @not-only-with(न_सिर्फ़,बल्कि_…_भी)
    one-or-none.1:
      say: S हम=we | L या_तो=either@either-or-with(या_तो_…_या) | O सम्मेलन=conference | V टाल=postpone सकते=can हैं=AUXILIARY | L2 या=or | O2 [ उसे=it ] | M2 ऑनलाइन=online | V2 कर=do>hold-event सकते=can हैं=AUXILIARY ।
      clauses: 2=main
      also:
        - (S L O) V L2 O2 M2 V2
        - (S L O) M2 V2 L2 O2 V
        - S O V L2 O2 M2 V2 ~L
      not: या > न_ही / और / बल्कि @either-or-with(या_तो_…_या)
    one-or-none.2:
      say: E मेरे=my>i पास=near | M बहस=argument-quarrel के_लिए=for | S न_तो=neither@neither-nor-with(न_तो_…_न_ही) समय=time | V है=be>have , | Sb@long-phrase-last न_ही=nor ताकत=strength>energy ।
      also:
        - (E M) S (V Sb)
        - मेरे पास बहस के लिए न तो ताकत है, न ही समय।
        - बहस के लिए मेरे पास न तो ताकत है, न ही समय।
        - बहस के लिए न तो मेरे पास समय है, न ही ताकत।
        - मेरे पास न तो बहस के लिए समय है, न ही ताकत।
      not: न_ही > या / मत / बल्कि @neither-nor-with(न_तो_…_न_ही)
    one-or-none.3:
      say: S आप=you:आप | O अपना=own>your आवेदन=application | M या_तो=either@either-or-with(या_तो_…_या) ऑनलाइन=online | Mb या=or खुद_आकर=in-person | V जमा=submit कर=do सकती=can हैं=AUXILIARY ।
      also:
        - ((S O) M (Mb V) / S M Mb O V)
        - आप अपना आवेदन या तो खुद आकर या ऑनलाइन जमा कर सकती हैं।
        - आप अपना आवेदन ऑनलाइन या खुद आकर जमा कर सकती हैं।
        - आप अपना आवेदन खुद आकर या ऑनलाइन जमा कर सकती हैं।
        - आप ऑनलाइन या खुद आकर अपना आवेदन जमा कर सकती हैं।
        - आप या तो अपना आवेदन ऑनलाइन जमा कर सकती हैं या खुद आकर।
    one-or-none.4:
      say: S न_तो=neither@neither-nor-with(न_तो_…_न_ही) विक्रेता=seller ने=ERGATIVE | O मेरी=my शिकायत=complaint का=of | V जवाब=answer दिया=give , | Sb@long-phrase-last न_ही=nor निर्माता=manufacturer ने=ERGATIVE ।
      also:
        - (S , Sb O V / O S V , Sb / O S , Sb V)
        - मेरी शिकायत का जवाब न तो विक्रेता ने दिया, न ही निर्माता ने।
        - न तो निर्माता ने मेरी शिकायत का जवाब दिया, न ही विक्रेता ने।
        - न तो विक्रेता, न ही निर्माता ने मेरी शिकायत का जवाब दिया।
        - न तो निर्माता ने, न ही विक्रेता ने मेरी शिकायत का जवाब दिया।
        - मेरी शिकायत का जवाब न तो निर्माता ने दिया, न ही विक्रेता ने।
        - मेरी शिकायत का जवाब न तो विक्रेता ने, न ही निर्माता ने दिया।
        - मेरी शिकायत का न तो निर्माता ने जवाब दिया, न ही विक्रेता ने।
      not: न_तो > या_तो / मत / न_सिर्फ़ @neither-nor-with(न_तो_…_न_ही)
    one-or-none.5:
      say: L@linker-first या_तो=either@either-or-with(या_तो_…_या) | S यह=this थर्मामीटर=thermometer | C खराब=faulty | V है=be | L2 या=or [ फिर=then ] | E2 तुम्हें=you+DATIVE | S2 तेज़=high:तेज़ बुखार=fever | V2 है=be>have ।
      clauses: 2=main
      also:
        - (S L C V L2 E2 S2 V2 / L E2 S2 V2 L2 S C V)
        - S C V L2 E2 S2 V2 ~L
    story.1:
      say: P टॉम=tom की=of नई=new मिठाई=dessert में=in | S न=not:न सिर्फ़=only आड़ू=peach , | Sb बल्कि=but:बल्कि जैतून=olive भी=also | V हैं=be>contain ।
    story.2:
      say: S न_तो=neither मिया=mia | O एक=one चम्मच=spoonful से=than ज़्यादा=more | V खा=eat पाती=manage:पाना>can है=AUXILIARY , | Sb@long-phrase-last न_ही=nor लियो=leo ।
    story.3:
      say: X सच_कहूँ_तो=frankly | E तुम्हें=you+DATIVE | L या_तो=either | O रेसिपी=recipe | V बदलनी=change होगी=must:होना | L2 या=or | O2 ज़्यादा=more बहादुर=brave दोस्त=friend | V2 ढूँढने=look-for>find होंगे=must:होना ।
      clauses: 2=main
    story.4:
      say: M थोड़ा=slightly नाराज़=offended होकर=be+CONVERB | S टॉम=tom | O ज़रा-सा=some:ज़रा-सा सिरका=vinegar | V डालता=add है=AUXILIARY | L2 और=and | O2 मिठाई=dessert को=OBJECT | C2 सलाद=salad के_तौर_पर=as:के_तौर_पर | V2 परोस=serve देता=AUXILIARY है=AUXILIARY ।
      clauses: 2=main
    story.5:
      say: S उसके=his दोस्त=friend | O सब_कुछ=everything | V खा=eat जाते=AUXILIARY हैं=AUXILIARY | L2 और=and | O2 उसे=he | C2 जीनियस=genius | V2 कहते=call-name हैं=AUXILIARY ।
      clauses: 2=main
  questions:
    - टॉम मिठाई में क्या डालता है? | सिरका। | शहद। | मलाई।
    - मिया और लियो को सलाद कैसा लगता है? | बहुत अच्छा। | बहुत खट्टा। | बहुत मीठा।

adding-detail:
  title: ब्योरा जोड़ना
  patterns:
    owner-or-place:
      name: संबंध या जगह से पहचान बताना
      shape:
        - S V , जिसका S … V
        - S V , जहाँ S … V
      notes: whose-with(जिसका) where-clause-with(जहाँ) possessive-agrees
      forms:
        - जिसका, जिसकी, जिसके
        - जिनका, जिनकी, जिनके
    extra-information:
      name: लगे हाथ जानकारी जोड़ना
      shape: S , जो … V , … V
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: E मेरी=my>i | S एक=INDEFINITE सहकर्मी=colleague | V है=be>have , | S2 जिसकी=whose-link@whose-with(जिसकी) बेटी=daughter | O2 चेलो=cello | V2 बजाती=play-music है=AUXILIARY ।
      clauses: 2=in-S
      not: जिसकी > जिसका @possessive-agrees / किसकी @word-for-this-sense(जिसकी,किसकी) / जिस @whose-with(जिसकी)
    owner-or-place.2:
      say: S यह=this | C वही=same कॉटेज=cottage | V है=be , | P2 जहाँ=where-link@where-clause-with(जहाँ) | S2 हमने=we+ERGATIVE | O2 [ अपनी=own>our ] पहली=first गर्मियाँ=summer | M2 साथ_में=together | V2 बिताई=spend-time थीं=PAST ।
      clauses: 2=in-C
      also:
        - S C V , P2 S2 M2 O2 V2
        - P2 S2 (O2 M2) V2 , S C V
        - यह कॉटेज वही है, जहाँ हमने अपनी पहली गर्मियाँ साथ में बिताई थीं।
      not: जहाँ > कहाँ @word-for-this-sense(जहाँ,कहाँ) / जो / जिस @where-clause-with(जहाँ)
    owner-or-place.3:
      say: S2 जिन=RELATIVE+PLURAL>whose-link@relative-correlative(जिन,उन्हें) यात्रियों=passenger की=of उड़ानें=flight | V2 रद्द=cancel हुईं=be+PAST , | E उन्हें=they+DATIVE>passenger | S मुआवज़ा=compensation | V मिलेगा=receive:मिलना+FUTURE ।
      clauses: 2=in-E
      also: (E S V , S2 V2 / S2 V2 , S E V)
      not: जिन > जो / जिस @relative-word-form / किन @word-for-this-sense(जिन,किन)
    owner-or-place.4:
      say: X [ क्या=QUESTION ] | S आप=you:आप | O कोई=any [ ऐसी=such ] जगह=place | V जानती=know हैं=AUXILIARY , | P2 जहाँ=where-link@where-clause-with(जहाँ) | S2 मैं=i | O2 स्कूटर=scooter | M2 किराए=rent-noun>rent-verb पर=on | V2 ले=take>rent-verb सकूँ=can+SUBJUNCTIVE ?
      clauses: 2=in-O
      also:
        - (X S O V / S O V X) , P2 S2 (O2 M2) V2
        - क्या आप ऐसी कोई जगह जानती हैं, जहाँ मैं स्कूटर किराए पर ले सकूँ?
        - S X O V , P2 S2 (O2 M2) V2
        - क्या आप ऐसी कोई जगह जानती हैं, जहाँ मैं किराए पर स्कूटर ले सकूँ?
    owner-or-place.5:
      say: S लियो=leo ने=ERGATIVE | O एक=INDEFINITE [ ऐसे=such ] लेखक=author का=of | V इंटरव्यू=interview-verb लिया=take , | S2 जिसका=whose-link@whose-with(जिसका) पहला=first उपन्यास=novel | C2 बेस्टसेलर=bestseller | V2 बना=become ।
      clauses: 2=in-O
      also:
        - O S V , S2 C2 V2
        - लियो ने ऐसे एक लेखक का इंटरव्यू लिया, जिसका पहला उपन्यास बेस्टसेलर बना।
    extra-information.1:
      say: S मेरे=my पड़ोसी=neighbor ने=ERGATIVE , | S2 जो=RELATIVE@extra-information | C2 [ एक=INDEFINITE ] रिटायर्ड=retired इंजीनियर=engineer | V2 हैं=be , | O मेरी=my दूरबीन=telescope | V ठीक=repair की=do+PAST ।
      clauses: 2=in-S
      also:
        - (O S V , S2 C2 V2 / O S , S2 C2 V2 , V)
        - मेरे पड़ोसी, जो एक रिटायर्ड इंजीनियर हैं, ने मेरी दूरबीन ठीक की।
      not: जो > जिसने / जिन्हें @relative-word-form / कौन @word-for-this-sense(जो,कौन)
    extra-information.2:
      say: S पुरानी=old चक्की=mill , | S2 जो=RELATIVE@extra-information | T2 दशकों=decade [ तक=for-duration ] | C2 खाली=empty | V2 रही=remain>be , | T अब=now | C [ एक=INDEFINITE ] संग्रहालय=museum | V है=be ।
      clauses: 2=in-S
      also:
        - (T S , S2 T2 C2 V2 , C V / S2 S T2 C2 V2 , T C V)
        - S T C V , S2 T2 C2 V2
      not: जो > जिसे / जिस @relative-word-form / क्या @relative-with(जो)
    extra-information.3:
      say: S नोवाक_मैडम=ms-novak ने=ERGATIVE , | S2 जो=RELATIVE@extra-information | T2 कम_ही=seldom | O2 किसी=anyone की=of | V2 तारीफ़=praise करती=do हैं=AUXILIARY , | O मेरे=my स्केच=sketch को=OBJECT | C शाहकार=masterpiece | V कहा=call-name ।
      clauses: 2=in-S
      also:
        - (S , S2 O2 T2 V2 , O C V / O S C V , S2 (T2 O2) V2)
        - नोवाक मैडम ने, जो किसी की तारीफ़ कम ही करती हैं, मेरे स्केच को शाहकार कहा।
        - नोवाक मैडम, जो कम ही किसी की तारीफ़ करती हैं, ने मेरे स्केच को शाहकार कहा।
    extra-information.4:
      say: S यह=this कपड़ा=fabric , | O2 जो=RELATIVE@extra-information | S2 मैंने=i+ERGATIVE | P2 भारत=india में=in | V2 खरीदा=buy था=PAST , | M हाथ=hand से=by | V रँगा=dye गया=PASSIVE है=PERFECT ।
      clauses: 2=in-S
      also:
        - (S , O2 P2 S2 V2 , M V / S M V , O2 S2 P2 V2)
        - यह कपड़ा, जो मैंने भारत में खरीदा है, हाथ से रँगा गया था।
        - यह कपड़ा, जो मैंने भारत में खरीदा, हाथ से रँगा गया था।
        - यह कपड़ा, जो मैंने भारत में खरीदा, हाथ से रँगा गया है।
        - यह कपड़ा, जो मैंने भारत में खरीदा था, हाथ से रँगा है।
        - यह जो कपड़ा मैंने भारत में खरीदा था, हाथ से रँगा गया है।
    extra-information.5:
      say: S लियो=leo | T अक्सर=often | P काहिरा=cairo | V लौटता=return है=AUXILIARY , | P2 जहाँ=where-link@extra-information | S2 उसने=he+ERGATIVE | T2 कभी=once-formerly | O2 पत्रकारिता=journalism | V2 पढ़ी=study [ थी=PAST ] ।
      clauses: 2=in-P
      also:
        - (S T P / T S P / S P T) V , P2 (S2 T2) O2 V2
        - लियो अक्सर काहिरा लौटता है, जहाँ उसने पत्रकारिता कभी पढ़ी थी।
      not: जहाँ > कहाँ @word-for-this-sense(जहाँ,कहाँ) / जो / जिसे @where-clause-with(जहाँ)
    story.1:
      say: E पुरानी=old किताबों=book की=of शौकीन=adore:शौकीन_होना मिया=mia को=DATIVE | P बाज़ार=market में=in>at | Pb ऐसी=such ही=EMPHASIS एक=one किताब=book>they में=in | S एक=INDEFINITE तस्वीर=photo | V मिलती=find:मिलना है=AUXILIARY ।
    story.2:
      say: P उसमें=it+in | S एक=INDEFINITE जवान=young महिला=woman | Pb उसी=same घर=house के=of बरामदे=porch में=in>on | V दिखती=look-seem>show है=AUXILIARY , | P2 जहाँ=where-link | S2 सिल्वा_जी=mr-silva | V2 रहते=live हैं=AUXILIARY ।
      clauses: 2=in-Pb
    story.3:
      say: S मिया=mia | O तस्वीर=photo | R सिल्वा_जी=mr-silva के_पास=near>to | V लाती=bring है=AUXILIARY , | S2 जो=RELATIVE | O2 उसे=it | M2 खामोशी=silence से=ADVERBIAL | V2 निहारते=gaze हैं=AUXILIARY ।
      clauses: 2=in-R
    story.4:
      say: S यह=this | C मेरी=my पत्नी=wife | V है=be , | O2 जिसकी=whose-link पसंदीदा=favorite किताब=book | S2 मैंने=i+ERGATIVE | T2 चालीस=forty साल=year पहले=ago | R2 किसी=someone को=to | V2 उधार=lend दी=give थी=PAST ।
      clauses: 2=in-C
    story.5:
      say: T अगली=next सुबह=morning | E उन्हें=he:वे+HONORIFIC | P अपने=own>his बरामदे=porch में=in>on | M मिया=mia की=of एक=INDEFINITE पर्ची=note के_साथ=with | S वही=same>that किताब=book | V मिलती=find:मिलना है=AUXILIARY ।
  questions:
    - उस किताब का क्या हुआ था? | सिल्वा जी ने उसे उधार दे दिया था। | उनकी पत्नी ने उसे बेच दिया था। | उसे चोर ले गया था।
    - अगली सुबह सिल्वा जी को क्या मिलता है? | पत्नी की पसंदीदा किताब। | एक और तस्वीर। | एक पुरानी चिट्ठी।

decisions:
  title: फ़ैसले
  patterns:
    action-left-out:
      name: किसी काम को बदलना या छोड़ देना
      shape:
        - O V+ने के बजाय S V
        - S O V+ए बिना V
      notes: instead-with(के_बजाय) without-doing-with(बिना)
      forms:
        - पढ़ना → पढ़े बिना
        - लेना → लिए बिना
    preferring-an-action:
      name: एक काम को दूसरे से ज़्यादा पसंद करना
      shape: S V+ने के बजाय V+ना पसंद करेगा
      notes: preference-with(के_बजाय_…_पसंद_करना) verb-form-before(पसंद_करना,INFINITIVE)
  sentences:
    action-left-out.1:
      say: O2 नया=new लैपटॉप=laptop | V2 खरीदने=buy+INFINITIVE | L2 के_बजाय=instead-of@instead-with(के_बजाय) | S मैंने=i+ERGATIVE | O पुराना=old [ वाला=NOMINALIZER ] | V ठीक=repair कर=do लिया=PERFECTIVE ।
      also:
        - S O2 V2 L2 O V
        - नया खरीदने के बजाय मैंने पुराना वाला लैपटॉप ठीक कर लिया।
        - S O V , O2 V2 L2
        - मैंने नया खरीदने के बजाय पुराना वाला लैपटॉप ठीक कर लिया।
      not: खरीदने > खरीदना @postposition-takes-case(के_बजाय,OBLIQUE) / खरीदा / खरीदती @verb-form-before(के_बजाय,INFINITIVE)
    action-left-out.2:
      say: S उसने=he+ERGATIVE | O2 वकील=lawyer से=from | V2 सलाह=consult लिए=take+PARTICIPLE | L2 बिना=without@without-doing-with(बिना) | O किराएनामे=lease पर=on | V दस्तखत=sign कर=do दिए=PERFECTIVE ।
      also:
        - (S (O2 V2 L2 / L2 O2 V2 / O2 L2 V2) O) V
        - उसने किराएनामे पर दस्तखत वकील से सलाह लिए बिना कर दिए।
        - उसने किराएनामे पर दस्तखत बिना वकील से सलाह लिए कर दिए।
    action-left-out.3:
      say: E हमें=we+DATIVE | R2 एक-दूसरे=each-other को=to | V2 दोष=blame देने=give+INFINITIVE | L2 के_बजाय=instead-of@instead-with(के_बजाय) | V सहयोग=cooperate करना=do चाहिए=should ।
      also:
        - R2 V2 L2 E V
        - E V , R2 V2 L2
      not: देने के_बजाय > देना के_बजाय @postposition-takes-case(के_बजाय,OBLIQUE) / देते के_बजाय @verb-form-before(के_बजाय,INFINITIVE) / के_बजाय देने @word-before-word(देने,के_बजाय)
    action-left-out.4:
      say: X [ क्या=QUESTION ] | S तुम=you | O2 सबटाइटल=subtitle | V2 पढ़े=read+PARTICIPLE | L2 बिना=without@without-doing-with(बिना) | O यह=this फ़िल्म=movie | V समझ=understand सकते=can हो=AUXILIARY ?
      also:
        - (X (S (O2 V2 L2 / L2 O2 V2) O) V / (S (O2 V2 L2 / L2 O2 V2) O) V X / O2 V2 L2 X S O V)
        - (S X (O2-V2-L2 O) V / X S (O2-L2-V2 O) V)
      not: पढ़े > पढ़ना / पढ़ / पढ़ो @verb-form-before(बिना,PARTICIPLE)
    action-left-out.5:
      say: O2 अपना=own>their पियानो=piano | V2 बेचने=sell+INFINITIVE | L2 के_बजाय=instead-of@instead-with(के_बजाय) | S उन्होंने=they+ERGATIVE | O [ उसे=it ] | R [ एक=INDEFINITE ] स्कूल=school को=to | V दान=donate कर=do दिया=PERFECTIVE ।
      also: ((O2-V2-L2 S) (O R) / O2 V2 L2 O S R) V
    preferring-an-action.1:
      say: S मैं=i | O2 भीड़_भरी=crowded बस=bus | V2 पकड़ने=take-transport+INFINITIVE | L2 के_बजाय=instead-of>than@preference-with(के_बजाय_…_पसंद_करना) | O पैदल_चलना=walk | V पसंद=like>prefer करूँगी=do+FUTURE ।
      also:
        - O2 V2 L2 S O V
        - S O V , O2 V2 L2
        - मैं भीड़ भरी बस पकड़ने के बजाय पैदल चलूँगी।
        - भीड़ भरी बस पकड़ने के बजाय मैं पैदल चलूँगी।
      not: पैदल_चलना > पैदल_चल / पैदल_चलती / पैदल_चलूँगी @verb-form-before(पसंद_करना,INFINITIVE)
    preferring-an-action.2:
      say: S [ तुम=you ] | O प्याज़=onion काटना=chop | V पसंद=like>prefer@preference-with(पसंद_करना) करोगी=do+FUTURE | Ob@long-phrase-last या=or आलू=potato छीलना=peel ?
      also:
        - S O Ob V
        - तुम आलू छीलना पसंद करोगी या प्याज़ काटना?
        - तुम आलू छीलना या प्याज़ काटना पसंद करोगी?
        - तुम प्याज़ काटोगी या आलू छीलना पसंद करोगी?
      not: काटना > काट / काटोगी / काटती @verb-form-before(पसंद_करना,INFINITIVE)
    preferring-an-action.3:
      say: S कई=several>many कर्मचारी=employee | T2 हर=every दिन=day | V2 दफ़्तर_आने-जाने=commute+INFINITIVE | L2 के_बजाय=instead-of>than@preference-with(के_बजाय_…_पसंद_करना) | P घर=home से=from>at | O काम=work करना=do | V पसंद=like>prefer करते=do हैं=AUXILIARY ।
      also:
        - T2 V2 L2 S P O V
        - S P O V , T2 V2 L2
    preferring-an-action.4:
      say: S हम=we | R2 [ अपने=own>our ] ग्राहकों=client को=to | V2 धोखा=deceive देने=give+INFINITIVE | L2 के_बजाय=instead-of>than@preference-with(के_बजाय_…_पसंद_करना) | O पैसा=money गँवाना=lose:गँवाना | V पसंद=like>prefer करेंगे=do+FUTURE ।
      also:
        - R2 V2 L2 S O V
        - S O V , R2 V2 L2
      not: देने > देना @postposition-takes-case(के_बजाय,OBLIQUE) / देंगे / देते @verb-form-before(के_बजाय,INFINITIVE)
    preferring-an-action.5:
      say: S सारा=sara | O2 समस्याओं=problem की=of>about | V2 शिकायत=complain [ करने=do+INFINITIVE ] | L2 के_बजाय=instead-of>than@preference-with(के_बजाय_…_पसंद_करना) | O उन्हें=they सुलझाना=solve | V पसंद=like>prefer करती=do है=AUXILIARY ।
      also: O2 V2 L2 S O V
    story.1:
      say: S कनाडा=canada का=of>in एक=INDEFINITE प्रतिष्ठित=prestigious अस्पताल=hospital | R सारा=sara को=to | M अच्छी=good>well-paid तनख्वाह=salary>well-paid पर=on | O निदेशक=director के=of पद=job:पद की=of | V पेशकश=offer करता=do है=AUXILIARY ।
    story.2:
      say: V2 जश्न_मनाने=celebrate+INFINITIVE | L2 के_बजाय=instead-of | S वह=she | O3 एक=one भी=even शब्द=word | V3 कहे=say | L3 बिना=without | P छत=terrace पर=on | V झाड़ू_लगाती=sweep है=AUXILIARY ।
    story.3:
      say: X सच_कहूँ_तो=frankly | S मैं=i | T2 पूरे=whole>all दिन=day | P2 मीटिंगों=meeting में=in | V2 बैठने=sit+INFINITIVE | L2 के_बजाय=instead-of>than | O मरीज़ों=patient का=of इलाज=treat-medically करना=do | V पसंद=like>prefer करूँगी=do+FUTURE ।
    story.4:
      say: L तो=then:तो | X@particle-first(चलो) चलो=walk:चलना>we@suggestion-with(चलो) , | P इसी=this+EMPHASIS शहर=town में=in | V रहते=stay हैं=AUXILIARY , | P2 जहाँ=where-link | S2 तुम=you | C2 खुश=happy | V2 हो=be ।
      clauses: 2=in-P
    story.5:
      say: S सारा=sara | V राहत_की_साँस_लेती=relieved:राहत_की_साँस_लेना है=AUXILIARY , | L2 और=and | S2 उमर=omar | V2 कबूल=confess करता=do है=AUXILIARY | L3 कि=that-clause | O3 उनके=their पासपोर्ट=passport तो=EMPHASIS | S3 वह=he | X3 वैसे_भी=anyway | V3 खो=lose चुका=already:चुकना है=AUXILIARY ।
      clauses: 2=main 3=O2
  questions:
    - सारा यह नौकरी क्यों नहीं चाहती? | उसे मरीज़ों का इलाज करना ज़्यादा पसंद है। | तनख्वाह कम है। | कनाडा में बहुत ठंड है।
    - उमर क्या कबूल करता है? | उसने पासपोर्ट खो दिए हैं। | उसने टिकट खरीद लिए हैं। | उसे हवाई सफ़र से डर लगता है।

in-a-meeting:
  title: मीटिंग में
  patterns:
    said-or-believed:
      name: जो कहा या माना जाता है
      shape:
        - कहा जाता है कि S V
        - उम्मीद है कि S V
      notes: hearsay-with(कहा_जाता_है) passive-with(जाना) content-after-verb
      forms: माना जाता है, खबर है, अनुमान है
    recommending-and-insisting:
      name: सलाह देना और ज़ोर देना
      shape: मेरी सलाह है कि S O V+एँ
      notes: demand-takes-form(SUBJUNCTIVE) that-clause-with(कि)
      forms: मैं करूँ, तुम करो, वह करे, आप करें
  sentences:
    said-or-believed.1:
      say: V कहा=say जाता=PASSIVE@hearsay-with(कहा_जाता_है) है=AUXILIARY | L2 [ कि=that-clause ] | S2 नई=new निदेशक=director | C2 बहुत=very सख्त=demanding | V2 हैं=be ।
      clauses: 2=S
      also: कहते हैं कि नई निदेशक बहुत सख्त है।
      not: कहा जाता > कहना जाता / कहते जाता @verb-form-before(जाना,PERFECTIVE) / कहा आता @passive-with(जाना)
    said-or-believed.2:
      say: V उम्मीद=expect:उम्मीद_होना@hearsay-with(उम्मीद_है) है=be | L2 [ कि=that-clause ] | T2 अगले=next साल=year | S2 हमारा=our मुनाफ़ा=profit | M2 काफ़ी=significantly | V2 बढ़ेगा=rise+FUTURE ।
      clauses: 2=S
      also: V L2 S2 T2 M2 V2
    said-or-believed.3:
      say: V माना=believe:मानना जाता=PASSIVE@hearsay-with(माना_जाता_है) है=AUXILIARY | L2 [ कि=that-clause ] | S2 आग=fire-blaze | M2 [ एक=INDEFINITE ] खराब=faulty तार=cable की_वजह_से=because-of>cause | V2 लगी=start:लगना>cause ।
      clauses: 2=S
      also: V L2 M2 S2 V2
      not: माना जाता > मानना जाता @verb-form-before(जाना,PERFECTIVE) / मानी जाती / माने जाते @word-never-changes(माना_जाता_है)
    said-or-believed.4:
      say: V खबर=news>report-verb@hearsay-with(खबर_है) है=be | L2 [ कि=that-clause ] | S2 दोनों=both>two कंपनियाँ=corporation | O2 विलय=merger की=of | V2 योजना=plan-verb बना=make रही=PROGRESSIVE हैं=AUXILIARY ।
      clauses: 2=S
    said-or-believed.5:
      say: V अनुमान=estimate:अनुमान_होना@hearsay-with(अनुमान_है) है=be | L2 [ कि=that-clause ] | P2 परियोजना=project में=in | S2 एक=one दशक=decade | V2 लगेगा=take-time+FUTURE ।
      clauses: 2=S
      not: है कि > है की @word-for-this-sense(कि,की) / है ताकि @that-clause-with(कि) / जाता है कि @word-not-needed(जाता)
    recommending-and-insisting.1:
      say: S मेरी=my>i सलाह=advice>recommend | V है=be | L2 [ कि=that-clause ] | S2 [ आप=you:आप ] | O2 अपने=own>your डेटा=data का=of बैकअप=backup | V2 लें=take+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) ।
      clauses: 2=C
      not: लें > लेती / लिया @demand-takes-form(SUBJUNCTIVE) / लूँ @verb-agrees
    recommending-and-insisting.2:
      say: S नोवाक_मैडम=ms-novak | M [ इस=this बात=matter:बात पर=on ] | V ज़ोर=insist देती=give हैं=AUXILIARY | L2 कि=that-clause | S2 हर=every कर्मचारी=employee | C2 समय_का_पाबंद=punctual | V2 हो=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ।
      clauses: 2=O
      also: M S V L2 S2 C2 V2
    recommending-and-insisting.3:
      say: S मेरा=my>i सुझाव=proposal:सुझाव>suggest | V है=be | L2 [ कि=that-clause ] | S2 हम=we | O2 विज्ञापन=advertising अभियान=campaign [ को=OBJECT ] | T2 वसंत=spring तक=until:तक | V2 टाल=postpone दें=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ।
      clauses: 2=C
      also: S V L2 (S2 O2 T2) V2
    recommending-and-insisting.4:
      say: S मज़दूरों=worker ने=ERGATIVE | V माँग=demand की=do+PAST | L2 कि=that-clause | S2 कंपनी=company | O2 उनकी=their मज़दूरी=wage | V2 बढ़ाए=raise+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ।
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: बढ़ाए > बढ़ाई / बढ़ाना / बढ़ाने @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: X [ क्या=QUESTION ] | S आपकी=your:आपका>you सलाह=advice>recommend | V है=be | L2 कि=that-clause | S2 मैं=i | O2 [ कोई=some:कोई ] दूसरा=other सप्लायर=supplier | V2 ढूँढूँ=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ?
      clauses: 2=C
      also:
        - (S V X L2 S2 O2 V2 / S V L2 S2 O2 V2 X)
        - क्या आपकी सलाह है कि मैं दूसरा कोई सप्लायर ढूँढूँ?
      not: ढूँढूँ > ढूँढना / ढूँढा @demand-takes-form(SUBJUNCTIVE) / ढूँढे @verb-agrees
    story.1:
      say: V कहा=say जाता=PASSIVE है=AUXILIARY | L2 कि=that-clause | E2 नए=new ग्राहक=client को=DATIVE , | S3 जो=RELATIVE | C3 एक=INDEFINITE अमीर=wealthy बैंकर=banker | V3 हैं=be , | O2 इंतज़ार=wait से=from | V2 नफ़रत=hate:नफ़रत_होना है=be ।
      clauses: 2=S 3=in-E2
    story.2:
      say: S मैं=i | V ज़ोर_देकर=insist कह=say रही=PROGRESSIVE हूँ=AUXILIARY | L2 कि=that-clause | S2 आप=you:आप | T2 कल=tomorrow | T2b ठीक=precisely नौ=nine बजे=oclock | P2 यहाँ=here | V2 हों=be+SUBJUNCTIVE ।
      clauses: 2=O
    story.3:
      say: S मिया=mia | T बीस=twenty मिनट=minute देर_से=late-adv | V पहुँचती=arrive है=AUXILIARY | L2 और=and | M2 घबराते_हुए=nervously | P2 खाली=empty कॉन्फ़्रेंस_रूम=conference-room में=in | V2 दाखिल=enter होती=be है=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: X क्या=QUESTION | M मेरी=my>i वजह_से=because-of | S हमने=we+ERGATIVE | O ग्राहक=client | V खो=lose दिया=PERFECTIVE ?
    story.5:
      say: S वे=he:वे+HONORIFIC | T दस=ten बजे=oclock | V आने=come>expect वाले=about-to हैं=be , | L2 लेकिन=but | S2 मैंने=i+ERGATIVE | O2 नौ=nine बजे=oclock | V2 कहा=say , | L3 क्योंकि=because | S3 मैं=i | O3 आपको=you:आप | M3 अच्छी_तरह=well | V3 जानती=know हूँ=AUXILIARY ।
      clauses: 2=main 3=under-2
  questions:
    - मिया कितनी देर से पहुँचती है? | बीस मिनट। | पाँच मिनट। | एक घंटा।
    - ग्राहक वहाँ क्यों नहीं हैं? | मीटिंग बाद में शुरू होगी। | वे जा चुके हैं। | उनकी ट्रेन छूट गई।

two-sides:
  title: दो पहलू
  patterns:
    contrasting-facts:
      name: दो बातों का फ़र्क दिखाना
      shape: S V , जबकि S V
      notes: whereas-with(जबकि) parallel-halves
    despite-obstacles:
      name: रुकावट के बावजूद जो सच रहता है
      shape:
        - M के बावजूद S V
        - S V , भले ही S V
      notes: despite-with(के_बावजूद) even-if-with(भले_ही) verb-form-after(भले_ही,SUBJUNCTIVE)
  sentences:
    contrasting-facts.1:
      say: S उमर=omar | C आशावादी=optimist | V है=be , | L2 जबकि=whereas@whereas-with(जबकि) | S2 उसकी=his पत्नी=wife | C2 निराशावादी=pessimist | V2 [ है=be ] ।
      also: (S2 C2 V , L2 S C V2 / L2 S C V , S2 C2 V2)
      not: जबकि > ताकि / जब_तक / के_बजाय @whereas-with(जबकि)
    contrasting-facts.2:
      say: E मुझे=i+DATIVE | S समकालीन=contemporary वास्तुकला=architecture | V पसंद=like:पसंद_होना है=be , | L2 जबकि=whereas@whereas-with(जबकि) | E2 मेरे=my बड़े_भाई=older-brother को=DATIVE | S2 मध्यकालीन=medieval किले=castle | V2 [ ज़्यादा=more ] पसंद=like:पसंद_होना>prefer हैं=be ।
      also:
        - ((E S) V , L2 E2 S2 V2 / E2 S2 V2 , L2 E S V)
        - E S V , L2 E2 S2 ~V2
    contrasting-facts.3:
      say: S शहरी=urban आबादी=population | V बढ़=grow रही=PROGRESSIVE है=AUXILIARY , | L2 जबकि=whereas@whereas-with(जबकि) | S2 ग्रामीण=rural आबादी=population | V2 घट=shrink रही=PROGRESSIVE है=AUXILIARY ।
      also:
        - S2 V2 , L2 S V
        - शहरी आबादी बढ़ रही है, जबकि ग्रामीण घट रही है।
      not: जबकि > ताकि / के_बावजूद / बशर्ते @whereas-with(जबकि)
    contrasting-facts.4:
      say: S तुम्हारी=your>you तनख्वाह=salary | C तय=fixed | V है=be>have , | L2 जबकि=whereas@whereas-with(जबकि) | S2 मेरी=my आमदनी=income | T2 हर=every महीने=month | V2 बदलती=change-intransitive है=AUXILIARY ।
      also: (S C V , L2 T2 S2 V2 / (S2 T2) V2 , L2 S C V)
      not: जबकि > ताकि / के_बजाय / बशर्ते @whereas-with(जबकि)
    contrasting-facts.5:
      say: S उल्लू=owl | T आम_तौर_पर=usually | Tb रात=night में=in>at | V शिकार=hunt करते=do हैं=AUXILIARY , | L2 जबकि=whereas@whereas-with(जबकि) | S2 बाज़=eagle | T2 दिन=daytime में=in | V2 [ शिकार=hunt करते=do हैं=AUXILIARY ] ।
      also:
        - (T S Tb V , L2 S2 T2 V2 / S2 T2 V , L2 (S T) Tb V2)
        - S Tb T V , L2 S2 T2 V2
        - उल्लू आम तौर पर शिकार रात में करते हैं, जबकि बाज़ दिन में।
    despite-obstacles.1:
      say: M तेज़=heavy-intense बारिश=rain के_बावजूद=despite@despite-with(के_बावजूद) | S उसने=she+ERGATIVE | O अपनी=own>her पहली=first मैराथन=marathon | V पूरी=finish की=do+PAST ।
      also:
        - S (M O) V
        - (M O S V / O S M V)
      not: के_बावजूद > हालाँकि @word-for-this-sense(के_बावजूद,हालाँकि) / की_बावजूद / का_बावजूद @word-never-changes(के_बावजूद)
    despite-obstacles.2:
      say: S मैं=i | V लिखता=write रहूँगा=continue:रहना+FUTURE , | L2 भले_ही=even-if@even-if-with(भले_ही) | S2 कोई=someone>nobody | O2 मेरा=my उपन्यास=novel | V2 न=not:न छापे=publish:छापना+SUBJUNCTIVE ।
      also: (S V , (L2 S2 O2) V2 / (L2 S2 O2) V2 , S V)
      not: छापे > छापना / छापने @verb-form-after(भले_ही,SUBJUNCTIVE) / छापूँ @verb-agrees
    despite-obstacles.3:
      say: M [ अपनी=own>his ] मामूली=modest-small पेंशन=pension के_बावजूद=despite@despite-with(के_बावजूद) | S वे=he:वे+HONORIFIC | T हमेशा=always | Mb दिल_खोलकर=generously | O [ अपने=own>his ] पड़ोसियों=neighbor की=of | V मदद=help करते=do हैं=AUXILIARY ।
      also:
        - (M S) (T Mb O) V
        - (S T M (Mb O) V / M T S (Mb O) V)
        - अपनी मामूली पेंशन के बावजूद वे हमेशा अपने पड़ोसियों की मदद दिल खोलकर करते हैं।
        - अपनी मामूली पेंशन के बावजूद वे अपने पड़ोसियों की मदद हमेशा दिल खोलकर करते हैं।
    despite-obstacles.4:
      say: E तुम_लोगों=you-plural को=DATIVE | O नियमों=rule का=of | V पालन=obey करना=do होगा=must:होना , | L2 भले_ही=even-if@even-if-with(भले_ही) | S2 [ वे=they ] | C2 बेतुके=absurd | V2 लगें=seem+SUBJUNCTIVE ।
      also:
        - (E O V , (L2 S2) C2 V2 / (L2 S2) C2 V2 , E O V)
        - (O E V , L2 S2 C2 V2 / E O V , S2 C2 L2 V2)
      not: लगें > लगना / लगने @verb-form-after(भले_ही,SUBJUNCTIVE) / लगो @verb-agrees
    despite-obstacles.5:
      say: M कई=several झटकों=setback के_बावजूद=despite@despite-with(के_बावजूद) | S हम=we | Mb नतीजे=outcome को_लेकर=about:को_लेकर | T अब_भी=still | C आशावान=optimistic | V हैं=be ।
      also:
        - (M (S Mb T) / S M (Mb T)) C V
        - S Mb M T C V
    story.1:
      say: S नीना=nina | O तारे=star | V देखना=watch चाहती=want है=AUXILIARY , | L2 जबकि=whereas | S2 लियो=leo | P2 अँगीठी=fireplace के_पास=next-to | V2 रहना=stay चाहता=want है=AUXILIARY ।
    story.2:
      say: S मैं=i | P पहाड़ी=hill पर=on>up | V जाऊँगी=go+FUTURE , | L2 भले_ही=even-if | E2 मुझे=i+DATIVE | M2 अकेले=alone | V2 जाना=go पड़े=must:पड़ना+SUBJUNCTIVE ।
    story.3:
      say: M बर्फ़ीली=icy हवा=wind के_बावजूद=despite | S लियो=leo | O उसकी=her दूरबीन=telescope | V ढोता=carry:ढोना है=AUXILIARY | L2 और=and | T2 लगातार=constantly | V2 बड़बड़ाता=grumble रहता=DURATIVE है=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: P चोटी=top पर=at | S वह=he | M दूरबीन=telescope से=by>through | V देखता=look है=AUXILIARY | L2 और=and | M2 हैरानी=amazement से=with:से | V2 दंग_रह_जाता=gasp है=AUXILIARY ।
      clauses: 2=main
    story.5:
      say: T दो=two घंटे=hour बाद=later | S नीना=nina | M हर_हाल_में=desperately:हर_हाल_में | P घर=home | V जाना=go चाहती=want है=AUXILIARY , | L2 जबकि=whereas | S2 लियो=leo | O2 वहाँ=there से=from हिलने=move>leave से=from | V2 इनकार=refuse कर=do देता=AUXILIARY है=AUXILIARY ।
  questions:
    - ऊपर जाते हुए लियो क्या करता है? | दूरबीन ढोता है। | गाना गाता है। | तस्वीरें खींचता है।
    - आखिर में घर कौन जाना चाहता है? | नीना। | लियो। | दोनों।
