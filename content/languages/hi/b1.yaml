people-and-things:
  title: लोग और चीज़ें
  patterns:
    one-who-does:
      name: किसी के काम से उसकी पहचान बताना
      shape:
        - S O V , जो … V
        - जो S … V , वह … V
      notes: relative-with(जो) relative-correlative(जो,वह)
    thing-acted-on:
      name: किसी चीज़ के साथ जो हुआ, उससे उसकी पहचान बताना
      shape:
        - S ने जो O V , वह … V
        - जिस O को S ने V , वह … V
      notes: relative-correlative(जो,वह) verb-agrees-with-object
      forms: जो → जिस को, जिसे, जिन्हें
  sentences:
    one-who-does.1:
      say: S मैं=i | O एक=INDEFINITE मैकेनिक=mechanic को=OBJECT | V जानता=know-person हूँ=AUXILIARY , | S2 जो=RELATIVE@relative-with(जो) | O2 पुरानी=old मोटरसाइकिलें=motorcycle | V2 ठीक=repair करता=do है=AUXILIARY ।
      clauses: 2=in-O
      also:
        - O S V , S2 O2 V2
        - S O , S2 O2 V2 , V
      not: जो > कौन @word-for-this-sense(जो,कौन) / जिसे / जिसने @relative-word-form
    one-who-does.2:
      say: S2 जो=RELATIVE@relative-correlative(जो,वह) महिला=woman | P2 ऊपर=upstairs | V2 रहती=live है=AUXILIARY , | S [ वह=she>woman ] | C आर्किटेक्ट=architect | V है=be ।
      clauses: 2=in-S
      also:
        - P2 S2 V2 , S C V
        - वह महिला, जो ऊपर रहती है, आर्किटेक्ट है।
        - वह महिला आर्किटेक्ट है, जो ऊपर रहती है।
        - जो ऊपर रहती है, वह महिला आर्किटेक्ट है।
        - महिला, जो ऊपर रहती है, वह आर्किटेक्ट है।
      not: जो > कौन @word-for-this-sense(जो,कौन) / जिस / जिसने @relative-word-form
    one-who-does.3:
      say: X [ क्या=QUESTION ] | S यह=this | C वही=same फ़ेरी=ferry | V है=be , | S2 जो=RELATIVE@relative-with(जो) | P2 टापू=island [ तक=to:तक ] | V2 जाती=go है=AUXILIARY ?
      clauses: 2=in-C
      also:
        - (S C V X , S2 P2 V2 / S X C V , S2 P2 V2 / S C V , S2 P2 V2 X)
        - (S2 P2 V2 , X S C V / S2 P2 V2 , S C V X)
        - जो फ़ेरी टापू तक जाती है, क्या यह वही है?
        - क्या यह फ़ेरी वही है, जो टापू तक जाती है?
    one-who-does.4:
      say: E हमें=we+DATIVE | S [ ऐसे=such ] स्वयंसेवक=volunteer | V चाहिए=need:चाहिए , | S2 जो=RELATIVE@relative-with(जो) | O2 दो=two भाषाएँ=language | M2 फ़र्राटे_से=fluently | V2 बोलते=speak हों=SUBJUNCTIVE@subjunctive-for-unreal ।
      clauses: 2=in-S
      also:
        - (E S) V , S2 (O2 M2) V2
        - S2 (O2 M2) V2 , (E S) V
    one-who-does.5:
      say: E मेरे=my पड़ोसियों=neighbor के_पास=near | S एक=INDEFINITE पिल्ला=puppy | V है=be>have , | S2 जो=RELATIVE@relative-with(जो) | T2 पूरी=whole>all रात=night | V2 भौंकता=bark है=AUXILIARY ।
      clauses: 2=in-S
      not: जो > क्या @relative-with(जो) / जिसे / जिसका @relative-word-form
    thing-acted-on.1:
      say: S2 टॉम=tom ने=ERGATIVE | O2 जो=RELATIVE@relative-correlative(जो,वह) पाई=pie | V2 बनाई=make>bake , | S वह=it>pie | C स्वादिष्ट=delicious | V है=be ।
      clauses: 2=in-S
      also:
        - O2 S2 V2 , S C V
        - वह पाई, जो टॉम ने बनाई, स्वादिष्ट है।
        - वह पाई स्वादिष्ट है, जो टॉम ने बनाई।
        - (S2 O2) V2 , C V ~S
        - पाई, जो टॉम ने बनाई, स्वादिष्ट है।
        - पाई, जो टॉम ने बनाई, वह स्वादिष्ट है।
        - जो टॉम ने बनाई, वह पाई स्वादिष्ट है।
      not: जो पाई बनाई > जिस पाई बनाई @relative-word-form / जो पाई बनाया @verb-agrees-with-object / कौन पाई बनाई @word-for-this-sense(जो,कौन)
    thing-acted-on.2:
      say: S2 आपने=you:आप+ERGATIVE | O2 जो=RELATIVE@relative-correlative(जो,वह) दस्तावेज़=document | V2 भेजा=send [ है=PERFECT ] , | O वह=it>document | S मैं=i | X नहीं=not | V खोल=open+STEM | Vb पा=manage:पाना>can रही=PROGRESSIVE ।
      clauses: 2=in-O
      also:
        - (S2 O2) V2 , (O S) (X V) Vb
        - मैं वह दस्तावेज़ नहीं खोल पा रही, जो आपने भेजा है।
        - मैं वह दस्तावेज़ खोल नहीं पा रही, जो आपने भेजा है।
        - वह दस्तावेज़, जो आपने भेजा है, मैं नहीं खोल पा रही।
        - मैं वह दस्तावेज़, जो आपने भेजा है, नहीं खोल पा रही।
        - जो आपने भेजा है, वह दस्तावेज़ मैं नहीं खोल पा रही।
        - वह दस्तावेज़ मैं नहीं खोल पा रही, जो आपने भेजा है।
        - मैं वह दस्तावेज़, जो आपने भेजा है, खोल नहीं पा रही।
    thing-acted-on.3:
      say: S सारा=sara ने=ERGATIVE | O वह=that हार=necklace | V पहना=wear है=PERFECT , | O2 जो=RELATIVE@relative-with(जो) | S2 उमर=omar ने=ERGATIVE | R2 [ उसे=she+DATIVE ] | V2 दिया=give [ था=PAST ] ।
      clauses: 2=in-O
      also:
        - S O V , O2 R2 S2 V2
        - उमर ने उसे जो हार दिया था, सारा ने वह पहना है।
        - जो हार उमर ने उसे दिया था, सारा ने वह पहना है।
        - जो हार उमर ने उसे दिया था, वह सारा ने पहना है।
        - उमर ने जो हार उसे दिया था, वह सारा ने पहना है।
        - सारा ने वह हार, जो उमर ने उसे दिया था, पहना है।
        - उमर ने उसे जो हार दिया था, वह सारा ने पहना है।
        - उमर ने जो हार उसे दिया था, सारा ने वह पहना है।
        - सारा ने जो हार पहना है, वह उमर ने उसे दिया था।
        - सारा ने जो हार पहना है, वह उसे उमर ने दिया था।
      not: जो > जिस / जिसने @relative-word-form / क्या @relative-with(जो)
    thing-acted-on.4:
      say: O2 जिस=RELATIVE+OBLIQUE@relative-word-form अकाउंटेंट=accountant को=OBJECT | S2 हमने=we+ERGATIVE | V2 काम_पर_रखा=hire , | S वह=he>accountant | C बहुत=very भरोसेमंद=reliable | V है=be ।
      clauses: 2=in-S
      also:
        - S2 O2 V2 , S C V
        - वह अकाउंटेंट, जिसे हमने काम पर रखा, बहुत भरोसेमंद है।
        - अकाउंटेंट, जिसे हमने काम पर रखा, बहुत भरोसेमंद है।
        - वह अकाउंटेंट बहुत भरोसेमंद है, जिसे हमने काम पर रखा।
        - हमने जो अकाउंटेंट काम पर रखा, वह बहुत भरोसेमंद है।
        - जो अकाउंटेंट हमने काम पर रखा, वह बहुत भरोसेमंद है।
        - जिसे हमने काम पर रखा, वह अकाउंटेंट बहुत भरोसेमंद है।
        - हमने जिसे काम पर रखा, वह अकाउंटेंट बहुत भरोसेमंद है।
        - वह अकाउंटेंट, जिस को हमने काम पर रखा, बहुत भरोसेमंद है।
      not: जिस > जो / जिसे @postposition-takes-case(को,OBLIQUE) / किस @word-for-this-sense(जिस,किस)
    thing-acted-on.5:
      say: S2 तुमने=you+ERGATIVE | O2 जो=RELATIVE@relative-correlative(जो,वे) निशानियाँ=souvenir | V2 खरीदी=buy थीं=PAST , | S वे=they>souvenir | P कहाँ=where | V हैं=be ?
      clauses: 2=in-S
      also:
        - O2 S2 V2 , S P V
        - वे निशानियाँ कहाँ हैं, जो तुमने खरीदी थीं?
        - कहाँ हैं वे निशानियाँ, जो तुमने खरीदी थीं?
        - वे निशानियाँ, जो तुमने खरीदी थीं, कहाँ हैं?
        - जो तुमने खरीदी थीं, वे निशानियाँ कहाँ हैं?
        - (S2 O2) V2 , P V ~S
        - निशानियाँ कहाँ हैं, जो तुमने खरीदी थीं?
    story.1:
      say: E मिया=mia को=DATIVE | S वे=that+PLURAL दस्ताने=glove | V नहीं=not मिल=find:मिलना रहे=PROGRESSIVE , | O2 जो=RELATIVE | S2 उसने=she+ERGATIVE | T2 पिछली=last-previous सर्दियों=winter में=in | V2 बुने=knit थे=PAST ।
      clauses: 2=in-S
    story.2:
      say: S वह=she | R अपने=own पड़ोसी=neighbor सिल्वा_जी=mr-silva से=from | V पूछती=ask है=AUXILIARY , | S2 जो=RELATIVE | O2 हर_चीज़=everything:हर_चीज़ पर=on | V2 गौर=notice करते=do हैं=AUXILIARY ।
      clauses: 2=in-R
    story.3:
      say: S मैं=i | O एक=INDEFINITE चोरनी=thief+FEMININE को=OBJECT | V जानता=know-person हूँ=AUXILIARY , | S2 जो=RELATIVE | O2 मुलायम=soft और=and गरम=warm चीज़ें=thing | V2 चुराती=steal है=AUXILIARY ।
      clauses: 2=in-O
    story.4:
      say: P उनके=his:उनका तहखाने=basement में=in | S बिल्ली=cat>kitten के=of तीन=three नन्हे=tiny बच्चे=child>kitten | Pb दस्तानों=glove पर=on | V सो=sleep रहे=PROGRESSIVE हैं=AUXILIARY ।
    story.5:
      say: S मिया=mia | O उनकी=their माँ=mother को=OBJECT | V माफ़=forgive कर=do देती=AUXILIARY है=AUXILIARY | L2 और=and | R2 उसके=her>she लिए=for | O2 एक=INDEFINITE मफ़लर=scarf भी=also | V2 लाती=bring है=AUXILIARY ।
      clauses: 2=main
  questions:
    - दस्ताने कहाँ हैं? | तहखाने में। | बगीचे में। | पलंग के नीचे।
    - मिया बच्चों की माँ के लिए क्या लाती है? | मफ़लर। | थोड़ा दूध। | तकिया।

arrangements:
  title: इंतज़ाम
  patterns:
    real-condition:
      name: बताना कि शर्त पूरी होने पर क्या होगा
      shape: अगर S V , तो S V
      notes: condition-with(अगर) fixed-pair(अगर,तो) clause-before-main
      forms: अगर बारिश हुई, अगर बारिश होगी, अगर बारिश हो
    exception-or-requirement:
      name: इकलौता अपवाद या शर्त बताना
      shape:
        - जब तक S न V , S नहीं V
        - S V , बशर्ते S V
      notes: unless-with(जब_तक_…_न) as-long-as-with(बशर्ते) verb-form-after(बशर्ते,SUBJUNCTIVE)
  sentences:
    real-condition.1:
      say: L2 अगर=if@condition-with(अगर) | T2 कल=tomorrow | S2 बारिश=rain>rain-verb | V2 हुई=happen>rain-verb , | L तो=then:तो | S हम=we | O पिकनिक=picnic | V रद्द=cancel कर=do देंगे=FUTURE ।
      also:
        - ((L2 T2 S2) V2 , L (S O) V / S O V , (L2 T2) S2 V2 L)
        - ((T2 S2) V2 , L (S O) V / S O V , T2 S2 V2 L) ~L2
        - S O V , (L2 T2) S2 V2 ~L
      not: हुई तो > हुआ तो @noun-gender(बारिश,FEMININE) / हुई कि @fixed-pair(अगर,तो) / थी तो @tense-matches-time
    real-condition.2:
      say: L2 अगर=if@condition-with(अगर) | S2 [ आप=you:आप ] | T2 आज=today | V2 रजिस्टर=register करेंगे=do+FUTURE , | L तो=then:तो | E [ आपको=you:आप+DATIVE ] | S छूट=discount | V मिलेगी=get:मिलना+FUTURE ।
      also:
        - ((L2 S2 T2) V2 , L E S V / E S V , L2 (S2 T2) V2 L)
        - ((S2 T2) V2 , L E S V / E S V , S2 T2 V2 L) ~L2
        - E S V , L2 (S2 T2) V2 ~L
      not: तो > कि / और / जो @fixed-pair(अगर,तो)
    real-condition.3:
      say: L2 अगर=if@condition-with(अगर) | S2 दर्द=pain | V2 बढ़े=grow+SUBJUNCTIVE>become+bad , | L तो=then:तो | R मुझे=i+DATIVE | T तुरंत=immediately | V फ़ोन=call कीजिए=do+IMPERATIVE ।
      also:
        - ((L2 S2) V2 , L (R T) V / (R T) V , L2 S2 V2 L)
        - (S2 V2 , L (R T) V / (R T) V , S2 V2 L) ~L2
        - (R T) V , L2 S2 V2 ~L
    real-condition.4:
      say: L2 अगर=if@condition-with(अगर) | E2 लियो=leo को=DATIVE | S2 वीज़ा=visa | V2 मिल=get:मिलना गया=PERFECTIVE , | L तो=then:तो | S वह=he | P भारत=india | V जाएगा=go+FUTURE>fly ।
      also:
        - ((L2 E2 S2) V2 , L S P V / S P V , L2 E2 S2 V2 L)
        - (E2 S2) V2 , L S P V ~L2
        - S P V , L2 E2 S2 V2 ~L
        - लियो भारत जाएगा, अगर वीज़ा मिल गया।
        - लियो भारत जाएगा, अगर वीज़ा मिल गया तो।
        - अगर वीज़ा मिल गया, तो लियो भारत जाएगा।
        - वीज़ा मिल गया, तो लियो भारत जाएगा।
      not: अगर > काश / ताकि / के_लिए @condition-with(अगर)
    real-condition.5:
      say: L2 अगर=if@condition-with(अगर) | S2 सैंडल=sandal | V2 फ़िट=fit न=not:न आएँ=come+SUBJUNCTIVE , | L तो=then:तो | X [ क्या=QUESTION ] | E [ मुझे=i+DATIVE ] | S रिफ़ंड=refund | V मिल=get:मिलना सकता=can है=AUXILIARY ?
      also:
        - ((L2 S2) V2 , L ((X E) S V / E S V X) / X E S V , L2 S2 V2 L / L2 (E S2) V2 , L (X S V / S V X))
        - (S2 V2 , L ((X E) S V / E S V X) / X E S V , S2 V2 L / (E S2) V2 , L X S V) ~L2
        - (X E S V / E S V X) , L2 S2 V2 ~L
    exception-or-requirement.1:
      say: L2 जब_तक=until>unless@unless-with(जब_तक_…_न) | C2 बहुत_ज़रूरी=urgent | V2 न=not:न हो=be+SUBJUNCTIVE , | S मैं=i | R तुम्हें=you+DATIVE | V फ़ोन=call नहीं=not करूँगी=do+FUTURE ।
      also: ((S R) V , L2 C2 V2 / L2 C2 V2 , R S V / S , L2 C2 V2 , R V / S R , L2 C2 V2 , V)
      not: न हो > मत हो @word-for-this-sense(न,मत) / न होना / न होने @form-needed(SUBJUNCTIVE)
    exception-or-requirement.2:
      say: S तुम=you | O मेरी=my वैन=van | V [ उधार=borrow ] ले=take>borrow सकती=may-allowed हो=AUXILIARY , | L2 बशर्ते=as-long-as@as-long-as-with(बशर्ते) | S2 [ तुम=you ] | M2 ध्यान_से=carefully | V2 चलाओ=drive:चलाना+SUBJUNCTIVE ।
      also: (O S V , L2 S2 M2 V2 / L2 S2 M2 V2 , S O V)
      not: चलाओ > चलाने / चलाया @verb-form-after(बशर्ते,SUBJUNCTIVE) / चलाऊँ @verb-agrees
    exception-or-requirement.3:
      say: L2 जब_तक=until>unless@unless-with(जब_तक_…_न) | E2 [ हमारी=our>we ] | S2 बुकिंग=reservation | V2 न=not:न हो=be+SUBJUNCTIVE>have , | E हमें=we+DATIVE | S टेबल=table:टेबल | V नहीं=not मिलेगी=get:मिलना+FUTURE ।
      also:
        - (E S V , L2 E2 S2 V2 / E2 S2 L2 V2 , E S V / L2 E2 S2 V2 , S E V)
        - (S E V , L2 E2 S2 V2 / E , L2 E2 S2 V2 , S V)
        - जब तक हमारी बुकिंग न हो, हमें टेबल मिलेगी नहीं।
    exception-or-requirement.4:
      say: S कोई=any भी=EMPHASIS हॉस्टल=hostel | C ठीक=fine-acceptable | V है=be , | L2 बशर्ते=as-long-as@as-long-as-with(बशर्ते) | S2 [ वह=it ] | C2 साफ़=clean | V2 हो=be+SUBJUNCTIVE ।
      also:
        - L2 S2 C2 V2 , S C V
        - हॉस्टल कोई भी ठीक है, बशर्ते वह साफ़ हो।
      not: हो > होना / था / होने @verb-form-after(बशर्ते,SUBJUNCTIVE)
    exception-or-requirement.5:
      say: S ऑर्केस्ट्रा=orchestra | P खुले_में=outdoors | V बजेगा=play-music:बजना+FUTURE , | L2 बशर्ते=as-long-as>unless@unless-with(बशर्ते_…_न) | S2 तूफ़ान=storm | V2 न=not:न आए=come+SUBJUNCTIVE>exist ।
      also: (P S V , L2 S2 V2 / L2 S2 V2 , (S P) V)
    story.1:
      say: L2 अगर=if | S2 तुम=you | T2 शनिवार=saturday को=on:को | O2 बच्ची=child+FEMININE>babysit को=OBJECT | V2 सँभाल=babysit लो=SUBJUNCTIVE , | L तो=then:तो | S मैं=i | R तुम्हारे=your>you लिए=for | O रात_का_खाना=dinner | V पकाऊँगा=cook+FUTURE ।
    story.2:
      say: S नीना=nina | V हिचकिचाती=hesitate है=AUXILIARY , | L2 क्योंकि=because | E2 उसे=she+DATIVE | S2 उमर=omar>his का=of बनाया=make पत्तागोभी=cabbage का=of भयानक=horrible सूप=soup | T2 अब_भी=still | V2 याद=remember:याद_होना है=be ।
    story.3:
      say: L2 अगर=if>unless | S2 तुमने=you+ERGATIVE | V2 मदद=help नहीं=not की=do , | L तो=then:तो | S सारा=sara और=and मैं=i | P जैज़=jazz कॉन्सर्ट=concert में=in | V नहीं=not जा=go>miss-event पाएँगे=manage:पाना+FUTURE ।
    story.4:
      say: S मैं=i | V आऊँगी=come+FUTURE , | L2 बशर्ते=as-long-as | S2 तुम=you | O2 खाना=food न=not:न पकाने=cook का=of | V2 वादा=promise करो=do+SUBJUNCTIVE !
    story.5:
      say: T शनिवार=saturday को=on:को | S उमर=omar | O पिज़्ज़ा=pizza | V मँगाता=order है=AUXILIARY | L2 और=and | S2 उसकी=his बेटी=daughter | R2 नीना=nina को=to | M2 दिल_से=warmly | V2 धन्यवाद=thank देती=give है=AUXILIARY ।
      clauses: 2=main
  questions:
    - उमर और सारा कहाँ जाना चाहते हैं? | कॉन्सर्ट में। | शादी में। | रेस्टोरेंट में।
    - उमर को क्या वादा करना होगा? | खाना न पकाने का। | देर न करने का। | गाना न गाने का।

what-happened:
  title: क्या हुआ था
  patterns:
    background-and-event:
      name: बताना कि कुछ हुआ तब क्या चल रहा था
      shape: जब S V+आ , तब S V रहा था
      notes: background-and-event(कर_रहा_था,बजा) when-with(जब)
      forms: रहा था, रही थी, रहे थे, रही थीं
    before-after-doing:
      name: एक काम को दूसरे से पहले या बाद में रखना
      shape:
        - O V+ने से पहले S V
        - O V+ने के बाद S V
      notes: before-with(से_पहले) after-with(के_बाद) postposition-takes-case(के_बाद,OBLIQUE)
      forms: जाना → जाने से पहले, जाने के बाद
  sentences:
    background-and-event.1:
      say: L2 जब=when-link | S2 फ़ोन=phone | V2 बजा=ring-verb , | L [ तब=then:तब ] | S मैं=i | O कमीज़=shirt | V इस्त्री=iron-verb कर=do रहा=PROGRESSIVE@background-and-event(कर_रहा_था,बजा) था=PAST ।
      also:
        - ((L2 S2) V2 , (L S) O V / S L O V , L2 S2 V2)
        - ((L2 S) O V , L S2 V2 / L S O V , L2 S2 V2)
        - मैं कमीज़ इस्त्री कर रहा था, तब फ़ोन बजा।
      not: रहा था > रहा हूँ @tense-matches-time / रहे था @verb-agrees / था @word-needed(रहा)
    background-and-event.2:
      say: L2 जब=while | S2 नीना=nina | O2 टेनिस=tennis | V2 खेल=play रही=PROGRESSIVE@background-and-event(खेल_रही_थी,लग_गई) थी=PAST , | L [ तब=then:तब ] | P उसकी=her कलाई=wrist में=in | V चोट=hurt-injure:चोट_लगना लग=hurt-injure:चोट_लगना+PART गई=PERFECTIVE ।
      also:
        - (S2 L2 O2 V2 , L P V / P L V , L2 S2 O2 V2)
        - S2 O2 L2 V2 , L P V
        - नीना टेनिस खेल रही थी, तब उसकी कलाई में चोट लग गई।
      not: रही थी > रही है @tense-matches-time / रहा था / रही था @verb-agrees-gender
    background-and-event.3:
      say: L2 जब=when-link | S2 इंजन=engine | V2 बंद=stop:बंद_होना हुआ=be+PAST , | L [ तब=then:तब ] | S हम=we | O पुल=bridge | V पार=cross कर=do रहे=PROGRESSIVE@background-and-event(कर_रहे_थे,बंद_हुआ) थे=PAST ।
      also:
        - ((L2 S2) V2 , (L S) O V / S L O V , L2 S2 V2)
        - जब हम पुल पार कर रहे थे, तब इंजन बंद हुआ।
        - हम जब पुल पार कर रहे थे, तब इंजन बंद हुआ।
        - L S O V , L2 S2 V2
        - हम पुल पार कर रहे थे, तब इंजन बंद हुआ।
    background-and-event.4:
      say: L2 जब=while | S2 सब=everyone | V2 सो=sleep रहे=PROGRESSIVE@background-and-event(सो_रहे_थे,घुसा) थे=PAST , | L [ तब=then:तब ] | S [ एक=INDEFINITE ] चोर=burglar | P घर=house में=in | V घुसा=enter:घुसना ।
      also:
        - ((L2 S2) V2 , L (S P) V / (S P) L V , L2 S2 V2)
        - S2 V2 , L (S P) V ~L2
      not: सो रहे थे > सो रहे हैं @tense-matches-time / सो रहा था @verb-agrees / सोना रहे थे @verb-form-before(रहे,STEM)
    background-and-event.5:
      say: L2 जब=when-link | S2 आपने=you:आप+ERGATIVE | O2 धमाका=explosion | V2 सुना=hear , | L [ तब=then:तब ] | S आप=you:आप | O क्या=what | V कर=do रहे=PROGRESSIVE@background-and-event(कर_रहे_थे,सुना) थे=PAST ?
      also:
        - (((L2 S2) O2 / S2 O2 L2) V2 , (L S) O V / (S L) O V , L2 S2 O2 V2)
        - (L2 O2 V2 , L S O V / S L O V , L2 O2 V2) ~S2
    before-after-doing.1:
      say: O2 घाव=wound [ को=OBJECT ] | V2 छूने=touch+INFINITIVE | L2 से_पहले=before@before-with(से_पहले) | O [ अपने=own>your ] हाथ=hand | V धो=wash लो=IMPERATIVE ।
      also:
        - O O2 V2 L2 V
        - O V , O2 V2 L2
      not: छूने > छूना @postposition-takes-case(से_पहले,OBLIQUE) / छू / छूते @verb-form-before(से_पहले,INFINITIVE)
    before-after-doing.2:
      say: O2 [ अपना=own>her ] सूटकेस=suitcase | V2 खाली=empty>unpack करने=do+INFINITIVE | L2 के_बाद=after@after-with(के_बाद) | S मिया=mia ने=ERGATIVE | O छोटी-सी=short झपकी=nap | V ली=take+PAST ।
      also:
        - S O2 V2 L2 O V
        - अपना सूटकेस खाली कर मिया ने छोटी-सी झपकी ली।
        - मिया ने अपना सूटकेस खाली कर छोटी-सी झपकी ली।
      not: करने > करना @postposition-takes-case(के_बाद,OBLIQUE) / किया / कर @verb-form-before(के_बाद,INFINITIVE)
    before-after-doing.3:
      say: M2 मछली_पकड़ने=fish-verb | V2 जाने=go+INFINITIVE | L2 से_पहले=before@before-with(से_पहले) | S मैं=i | T हमेशा=always | O मौसम_का_हाल=forecast:मौसम_का_हाल | V देखता=look>check हूँ=AUXILIARY ।
      also:
        - ((M2-V2-L2 S T) O V / (M2-V2-L2 S) O T V)
        - S O (T M2-V2-L2) V
        - (M2-L2 S T) O V ~V2
    before-after-doing.4:
      say: S2 मक्खन=butter | V2 पिघलने=melt+INFINITIVE | L2 के_बाद=after@after-with(के_बाद) | O बाकी=other:बाकी सामग्री=ingredient | V डालो=add+IMPERATIVE ।
      also: O S2 V2 L2 V
      not: पिघलने के_बाद > पिघलना के_बाद @postposition-takes-case(के_बाद,OBLIQUE) / पिघलता के_बाद @verb-form-before(के_बाद,INFINITIVE) / के_बाद पिघलने @word-before-word(पिघलने,के_बाद)
    before-after-doing.5:
      say: V2 दस्तखत=sign करने=do+INFINITIVE | L2 से_पहले=before@before-with(से_पहले) | S उन्होंने=they+ERGATIVE | O समझौते=agreement पर=on | V चर्चा=discuss की=do+PAST ।
      also:
        - (V2-L2 S O) V
        - उन्होंने समझौते पर चर्चा दस्तखत करने से पहले की।
    story.1:
      say: S लियो=leo | M मिया=mia के_साथ=with | P एयरपोर्ट=airport पर=at | V इंतज़ार=wait कर=do रहा=PROGRESSIVE था=PAST , | L2 तभी=at-that-time:तभी>when-link | E2 उसे=he+DATIVE | S2 एक=INDEFINITE समस्या=problem | V2 नज़र_आई=notice:नज़र_आना ।
      clauses: 2=main
    story.2:
      say: P2 घर=home से=from | V2 निकलने=leave+INFINITIVE | L2 से_पहले=before | S मैंने=i+ERGATIVE | O अपना=own>my पासपोर्ट=passport | P किसी=some:कोई सुरक्षित=safe जगह=place पर=on | V रखा=put था=PAST , | L3 लेकिन=but | P3 कहाँ=where ?
      clauses: 3=main
    story.3:
      say: O2 उसका=his पूरा=whole>all सामान=luggage | V2 छानने=search-through+INFINITIVE | L2 के_बाद=after | S मिया=mia ने=ERGATIVE | V आह_भरी=sigh | L3 और=and | V3 बैठ=sit-down गई=PERFECTIVE ।
      clauses: 3=main
    story.4:
      say: S लियो=leo | O टैक्सी=taxi | V बुला=call:बुलाना रहा=PROGRESSIVE था=PAST | L2 कि=when-link:कि | S2 मिया=mia>she | M2 अचानक=suddenly | V2 खिलखिला=giggle उठी=PERFECTIVE ।
    story.5:
      say: S तुमने=you+ERGATIVE | P दूसरे=other हाथ=hand में=in | O क्या=what | V पकड़=hold रखा=DURATIVE है=AUXILIARY ?
  questions:
    - पासपोर्ट कहाँ था? | लियो के हाथ में। | लियो के सामान में। | लियो के घर पर।
    - जब मिया खिलखिलाई, तब लियो क्या कर रहा था? | टैक्सी बुला रहा था। | टिकट खरीद रहा था। | सूटकेस खोल रहा था।

goals:
  title: मकसद
  patterns:
    own-purpose:
      name: बताना कि कोई काम किसलिए है
      shape: S O V+ने के लिए … V
      notes: purpose-with(के_लिए) postposition-takes-case(के_लिए,OBLIQUE)
      forms: खोलना → खोलने के लिए
    purpose-for-others:
      name: किसी और की खातिर कुछ करना
      shape: S V , ताकि S V सके
      notes: purpose-for-other-with(ताकि) verb-form-after(ताकि,SUBJUNCTIVE) negation-with(न)
      forms: मैं सकूँ, तुम सको, वह सके, वे सकें
  sentences:
    own-purpose.1:
      say: S टॉम=tom | O2 रेस्टोरेंट=restaurant | V2 खोलने=open+INFINITIVE | L2 के_लिए=for>so-that@purpose-with(के_लिए) | O पैसे=money | V बचा=save-money रहा=PROGRESSIVE है=AUXILIARY ।
      also:
        - (S O2-V2-L2 O) V
        - S O V , O2 V2 L2
      not: खोलने > खोलना @postposition-takes-case(के_लिए,OBLIQUE) / खोल / खोलता @verb-form-before(के_लिए,INFINITIVE)
    own-purpose.2:
      say: S मैं=i | O2 तनाव=stress | V2 कम=reduce करने=do+INFINITIVE | L2 के_लिए=for>so-that@purpose-with(के_लिए) | O योग=yoga | V करती=do हूँ=AUXILIARY ।
      also:
        - (S O2-V2-L2 O) V
        - S O V , O2 V2 L2
      not: करने के_लिए > करने ताकि @word-for-this-sense(के_लिए,ताकि) / करना के_लिए @postposition-takes-case(के_लिए,OBLIQUE) / के_लिए करने @word-before-word(करने,के_लिए)
    own-purpose.3:
      say: S नीना=nina | O2 छात्रवृत्ति=scholarship | V2 पाने=get+INFINITIVE | L2 के_लिए=for>so-that@purpose-with(के_लिए) | M मेहनत_से=hard-adv | V पढ़=study रही=PROGRESSIVE है=AUXILIARY ।
      also:
        - O2 V2 L2 S M V
        - (S M O2 V2 L2 V / S M V , O2 V2 L2)
    own-purpose.4:
      say: S हम=we | O2 सूर्योदय=sunrise | V2 देखने=watch+INFINITIVE | L2 [ के_लिए=for>so-that@purpose-with(के_लिए) ] | P पहाड़ी=hill पर=on | V चढ़े=climb ।
      also:
        - (S O2-V2-L2 P) V
        - S P V , O2 V2 L2
    own-purpose.5:
      say: O2 भुगतान=payment की=of | V2 पुष्टि=confirm:पुष्टि_करना [ करने=do+INFINITIVE ] | L2 के_लिए=for>so-that@purpose-with(के_लिए) | O हरा=green बटन=button | V दबाइए=press+IMPERATIVE ।
      also:
        - O O2 V2 L2 V
        - O V , O2 V2 L2
      not: करने > करना @postposition-takes-case(के_लिए,OBLIQUE) / कीजिए / कर @verb-form-before(के_लिए,INFINITIVE)
    purpose-for-others.1:
      say: M धीरे=slowly | V बोलिए=speak+IMPERATIVE , | L2 ताकि=so-that@purpose-for-other-with(ताकि) | S2 [ मैं=i ] | O2 हर_बात=everything:हर_बात का=of | V2 अनुवाद=translate कर=do सकूँ=can+SUBJUNCTIVE ।
      also: M V , L2 O2 S2 V2
      not: सकूँ > सकना / सका @verb-form-after(ताकि,SUBJUNCTIVE) / सके @verb-agrees
    purpose-for-others.2:
      say: S उमर=omar ने=ERGATIVE | O पर्दे=curtain | V बंद=close कर=do दिए=PERFECTIVE , | L2 ताकि=so-that@purpose-for-other-with(ताकि) | S2 सारा=sara | V2 सो=sleep सके=can+SUBJUNCTIVE ।
      also: O S V , L2 S2 V2
      not: सके > सकी / सकना @verb-form-after(ताकि,SUBJUNCTIVE) / सकूँ @verb-agrees
    purpose-for-others.3:
      say: S [ मैं=i ] | O सीढ़ी=ladder | V पकड़=hold लूँगा=FUTURE , | L2 ताकि=so-that@purpose-for-other-with(ताकि) | S2 आप=you:आप | V2 गिरें=fall+SUBJUNCTIVE | X2 न=not:न@negation-with(न) ।
      also: (S O) V , L2 S2 (V2 X2)
    purpose-for-others.4:
      say: S हम=we | V फुसफुसा=whisper रहे=PROGRESSIVE हैं=AUXILIARY , | L2 ताकि=so-that@purpose-for-other-with(ताकि) | S2 बच्चे=child | O2 हमारी=our>we आवाज़=voice>we | X2 न=not:न | V2 सुन=hear+STEM | V2b सकें=can+SUBJUNCTIVE ।
      also: S V , L2 (S2 O2) (X2 V2) V2b
    purpose-for-others.5:
      say: S उन्होंने=she:वे+HONORIFIC | O [ एक=INDEFINITE ] रेखाचित्र=diagram | V बनाया=make>draw , | L2 ताकि=so-that@purpose-for-other-with(ताकि) | S2 सब=everyone | V2 समझ=understand सकें=can+SUBJUNCTIVE ।
      not: ताकि > के_लिए @word-for-this-sense(ताकि,के_लिए) / क्योंकि / जबकि @purpose-for-other-with(ताकि)
    story.1:
      say: S टॉम=tom | O2 अपने=own>his नए=new रेस्टोरेंट=restaurant के=of>for उपकरण=equipment | V2 खरीदने=buy+INFINITIVE | L2 के_लिए=for>so-that | O अपनी=own>his वैन=van | V बेच=sell देता=AUXILIARY है=AUXILIARY ।
    story.2:
      say: T पहली=first ही=EMPHASIS शाम=evening | P मोहल्ले=neighborhood में=in | S बिजली=electricity | V नहीं=not>none है=exist ।
    story.3:
      say: S सिल्वा_जी=mr-silva | O मोमबत्तियाँ=candle | V लाते=bring हैं=AUXILIARY , | L2 ताकि=so-that | S2 टॉम=tom | V2 खाना=food पका=cook सके=can+SUBJUNCTIVE ।
    story.4:
      say: S गली=street:गली की=of इकलौती=only-adj रोशन=bright खिड़की=window | T जल्दी=soon ही=EMPHASIS | O उत्सुक=curious लोगों=people की=of भीड़=crowd | V खींच=attract लाती=bring है=AUXILIARY ।
    story.5:
      say: T अगली=next शाम=evening | S टॉम=tom | M खुद=self ही=EMPHASIS | O बत्तियाँ=light-lamp | V बंद=turn-off कर=do देता=AUXILIARY है=AUXILIARY ।
  questions:
    - टॉम क्या बेचता है? | अपनी वैन। | अपना चूल्हा। | अपना फ़्लैट।
    - लोग किस वजह से रेस्टोरेंट में आते हैं? | खिड़की की रोशनी से। | खाने की खुशबू से। | कम कीमतों की वजह से।

passing-it-on:
  title: बात आगे पहुँचाना
  patterns:
    reporting-statements:
      name: किसी की कही बात बताना
      shape: S ने कहा कि S V
      notes: that-clause-with(कि) reported-tense-stays content-after-verb
    question-inside:
      name: वाक्य के भीतर सवाल रखना
      shape:
        - S V कि S कहाँ V
        - S V कि S V या नहीं
      notes: indirect-question-with(कि) question-word-before-verb question-by-alternatives(है_या_नहीं)
  sentences:
    reporting-statements.1:
      say: S सारा=sara ने=ERGATIVE | V कहा=say | L2 [ कि=that-clause ] | S2 वह=she | C2 थककर_चूर=exhausted | V2 है=be@reported-tense-stays ।
      clauses: 2=O
      not: कहा कि > कही कि @word-never-changes(कहा) / कहा की @word-for-this-sense(कि,की) / कि कहा @content-after-verb
    reporting-statements.2:
      say: S मकान_मालिक=landlord ने=ERGATIVE | R मुझे=i+DATIVE | V बताया=tell | L2 [ कि=that-clause ] | P2 किराए=rent-noun में=in | S2 बिजली=electricity [ भी=also ] | V2 शामिल=include:शामिल_होना है=be@reported-tense-stays ।
      clauses: 2=O
      also: (S R) V L2 (P2 S2) V2
    reporting-statements.3:
      say: S नीना=nina | V कहती=say है=AUXILIARY | L2 [ कि=that-clause@that-clause-with(कि) ] | E2 उसे=she+DATIVE | M2 मूँगफली=peanut से=from>to | S2 एलर्जी=allergic:एलर्जी_होना | V2 है=be ।
      clauses: 2=O
      also:
        - S V L2 M2 E2 S2 V2
        - नीना कहती है कि उसे मूँगफली की एलर्जी है।
        - S V L2 E2 S2 M2 V2
      not: कि > की @word-for-this-sense(कि,की) / जो / को @that-clause-with(कि)
    reporting-statements.4:
      say: S तुमने=you+ERGATIVE | X@particle-after-focus(तो) [ तो=EMPHASIS ] | R मुझसे=i+to:से | V कहा=say>tell था=PAST | L2 [ कि=that-clause ] | S2 सॉस=sauce | C2 तीखी=spicy | V2 नहीं=not [ है=be@reported-tense-stays ] !
      clauses: 2=O
      also:
        - (S R X / R (S X)) V L2 S2 C2 V2
        - तुमने तो मुझसे कहा कि सॉस तीखी नहीं है!
    reporting-statements.5:
      say: S एयरलाइन=airline ने=ERGATIVE | V घोषणा=announce की=do+PAST | L2 [ कि=that-clause ] | P2 उड़ान=flight में=in | S2 देरी=delay>late | V2 होगी=be+FUTURE@reported-tense-stays ।
      clauses: 2=O
      not: होगी > होती @reported-tense-stays / होगा @noun-gender(देरी,FEMININE) / होना @form-needed(FUTURE)
    question-inside.1:
      say: X [ क्या=QUESTION ] | E आपको=you:आप+DATIVE | V पता=know:पता_होना है=be | L2 [ कि=that-clause@indirect-question-with(कि) ] | S2 [ सबसे=most ] नज़दीकी=near-adj दवा_की_दुकान=pharmacy | P2 कहाँ=where | V2 है=be ?
      clauses: 2=S
      also:
        - (E V X L2 S2 P2 V2 / S2 P2 V2 , (X E V / E V X))
        - E X V L2 S2 P2 V2
      not: कहाँ > जहाँ @word-for-this-sense(कहाँ,जहाँ) / कहाँ में @word-not-needed(में) / जिधर @word-for-this-sense(कहाँ,जिधर)
    question-inside.2:
      say: S मिया=mia ने=ERGATIVE | V पूछा=ask | L2 कि=that-clause>whether | S2 डिलीवरी=delivery | C2 मुफ़्त=free-of-charge | V2 है=be | X2 या=or>whether@indirect-question-with(या_नहीं) नहीं=not ।
      clauses: 2=O
      also:
        - मिया ने पूछा, डिलीवरी मुफ़्त है कि नहीं।
        - (S V , S2 C2 V2 X2 / S2 C2 V2 X2 , S V) ~L2
      not: या नहीं > या मत @word-for-this-sense(नहीं,मत) / अगर नहीं / और नहीं @indirect-question-with(या_नहीं)
    question-inside.3:
      say: E मुझे=i+DATIVE | V याद=remember:याद_होना नहीं=not | L2 [ कि=that-clause@indirect-question-with(कि) ] | S2 बीमा=insurance | C2 कितने=how-much का=of | V2 है=be>cost ।
      clauses: 2=S
      also:
        - S2 C2 V2 , E V
        - मुझे नहीं याद कि बीमा कितने का है।
        - बीमा कितने का है, मुझे नहीं याद।
    question-inside.4:
      say: S प्रोफ़ेसर=professor ने=ERGATIVE | V समझाया=explain | L2 [ कि=that-clause@indirect-question-with(कि) ] | S2 प्रयोग=experiment | M2 क्यों=why | V2 असफल=fail हुआ=be+PAST ।
      clauses: 2=O
      also:
        - प्रोफ़ेसर ने समझाया कि प्रयोग असफल क्यों हुआ।
        - S V L2 M2 S2 V2
    question-inside.5:
      say: X [ क्या=QUESTION ] | S आप=you:आप | V देख=look>check सकते=can हैं=AUXILIARY | L2 कि=that-clause>whether | S2 मेरा=my पार्सल=package | V2 पहुँचा=arrive [ है=PERFECT ] | X2 या=or>whether@indirect-question-with(या_नहीं) नहीं=not ?
      clauses: 2=O
      also:
        - S V X L2 S2 V2 X2
        - मेरा पार्सल पहुँचा है या नहीं, क्या आप देख सकते हैं?
        - क्या आप देख सकते हैं, मेरा पार्सल पहुँचा है या नहीं?
        - S X V L2 S2 V2 X2
        - क्या आप देख सकते हैं, मेरा पार्सल पहुँचा है कि नहीं?
      not: कि > अगर @word-for-this-sense(कि,अगर) / की @word-for-this-sense(कि,की) / जो @indirect-question-with(कि)
    story.1:
      say: S लियो=leo | R टॉम=tom को=to | V बताता=tell है=AUXILIARY | L2 कि=that-clause | T2 आज_रात=tonight | S2 खाने=food के=of कोई=some:कोई मशहूर=famous समीक्षक=critic | V2 आ=come रहे=PROGRESSIVE हैं=AUXILIARY ।
      clauses: 2=O
    story.2:
      say: E टॉम=tom को=DATIVE | V नहीं=not पता=know:पता_होना | L2 कि=that-clause | S2 समीक्षक=critic | C2 कौन=who | V2 है=be , | L3 इसलिए=so | E3 हर=every मेहमान=guest को=DATIVE | S3 मुफ़्त=free-of-charge मिठाई=dessert | V3 मिलती=get:मिलना है=AUXILIARY ।
      clauses: 2=S 3=main
    story.3:
      say: T आधी_रात=midnight को=at:को | S लियो=leo | V फ़ोन=call करता=do है=AUXILIARY | L2 और=and | V2 पूछता=ask है=AUXILIARY | L3 कि=that-clause>whether | S3 शाम=evening | C3 अच्छी=good>well | V3 गुज़री=pass>go | X3 या_नहीं=whether ।
      clauses: 2=main 3=O2
    story.4:
      say: S सब=everyone | C बहुत_खुश=delighted | V थे=be+PAST , | L2 लेकिन=but | S2 समीक्षक=critic | C2 कौन-सा=which मेहमान=guest | V2 था=be+PAST ?
      clauses: 2=main
    story.5:
      say: X माफ़_करना=sorry:माफ़_करना , | S मैंने=i+ERGATIVE | O तारीखों=date में=in | V गड़बड़=confuse-mix-up कर=do दी=PERFECTIVE , | S2 समीक्षक=critic तो=EMPHASIS | T2 कल=tomorrow | V2 आ=come रही=PROGRESSIVE हैं=AUXILIARY ।
      clauses: 2=main
  questions:
    - टॉम हर मेहमान को क्या देता है? | मिठाई। | कॉफ़ी। | छूट।
    - लियो माफ़ी क्यों माँगता है? | उसने गलत दिन बताया था। | वह पैसे देना भूल गया था। | उसने टॉम को जगा दिया था।

at-work:
  title: काम पर
  patterns:
    asking-someone-to:
      name: किसी से कुछ करने को कहना
      shape:
        - S ने R से O V+ने को कहा
        - S चाहता है कि S V
      notes: ask-someone-with(को_कहना) verb-takes-preposition(कहना,से) subjunctive-for-unreal
    how-long-since:
      name: बताना कि कितने समय से और कब से
      shape: S T से V रहा है
      notes: since-with(से) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: S नोवाक_मैडम=ms-novak ने=ERGATIVE | R मिया=mia से=to:से | O2 प्रेज़ेंटेशन=presentation | V2 तैयार=prepare करने=do+INFINITIVE को=to@ask-someone-with(को) | V कहा=ask-request ।
      clauses: 2=O
      also: (S R O2-V2) V
      not: करने को > करना को @postposition-takes-case(को,OBLIQUE) / कर को / करती को @verb-form-before(को,INFINITIVE)
    asking-someone-to.2:
      say: S मेरी=my बॉस=boss ने=ERGATIVE | R मुझसे=i+to:से | O2 वेबसाइट=website | V2 अपडेट=update करने=do+INFINITIVE को=to@ask-someone-with(को) | V कहा=tell-instruct ।
      clauses: 2=O
      also: (S R O2-V2) V
    asking-someone-to.3:
      say: X [ क्या=QUESTION ] | S आप=you:आप | V चाहती=want हैं=AUXILIARY | L2 [ कि=that-clause ] | S2 मैं=i | P2 मीटिंग=meeting में=in | V2 आऊँ=come+SUBJUNCTIVE>attend@subjunctive-for-unreal ?
      clauses: 2=O
      also:
        - (X S V / S X V / S V X) L2 (S2 P2) V2
        - S V L2 S2 P2 V2 X
      not: आऊँ > आना / आती @subjunctive-for-unreal / आए @verb-agrees
    asking-someone-to.4:
      say: S उमर=omar ने=ERGATIVE | R अपने=own>his छात्रों=student से=to:से | T2 [ बीच=middle:बीच>interrupt में=in ] | V2 न=not:न टोकने=interrupt+INFINITIVE को=to@ask-someone-with(को) | V कहा=tell-instruct ।
      clauses: 2=O
      also: (S R T2-V2) V
      not: न टोकने > न टोकना @postposition-takes-case(को,OBLIQUE) / न टोको @verb-form-before(को,INFINITIVE) / टोकने न @negation-before-verb
    asking-someone-to.5:
      say: X [ कृपया=please ] | R उनसे=they+to:से | T2 सोमवार=monday को=on:को | O2 माल=goods | V2 पहुँचाने=deliver+INFINITIVE के_लिए=for@ask-someone-with(के_लिए) | V कहिए=ask-request+IMPERATIVE ।
      clauses: 2=O
      also:
        - ((X R) (T2 O2) V2 V / X (T2 O2) V2 R V / (T2 O2) V2 (X R) V)
        - R (T2 O2) V2 V , X
    how-long-since.1:
      say: S सारा=sara | T छह=six साल=year से=since>for-duration@since-with(से) | P इस=this क्लिनिक=clinic में=in>at | V काम=work कर=do रही=PROGRESSIVE है=AUXILIARY@present-for-continuing ।
      also:
        - (S T P) V
        - सारा इस क्लिनिक में काम छह साल से कर रही है।
      not: साल से > साल को / साल ने @since-with(से) / से साल @word-after-noun(से)
    how-long-since.2:
      say: S आप=you:आप | T कब=when>how-long से=since@since-with(से) | C पत्रकार=journalist | V हैं=be@present-for-continuing ?
      also: (S C T V / T S C V / T C V S)
    how-long-since.3:
      say: S हम=we | T मंगलवार=tuesday से=since@since-with(से) | O आपके=your:आपका फ़ैसले=decision का=of>for | V इंतज़ार=wait कर=do रहे=PROGRESSIVE हैं=AUXILIARY ।
      also:
        - (S T O) V
        - हम आपके फ़ैसले का इंतज़ार मंगलवार से कर रहे हैं।
        - आपके फ़ैसले का इंतज़ार हम मंगलवार से कर रहे हैं।
      not: मंगलवार से > से मंगलवार @word-after-noun(से) / मंगलवार में / मंगलवार ने @since-with(से)
    how-long-since.4:
      say: L2 जब_से=since:जब_से@fixed-pair(जब_से,तब_से) | S2 कारखाना=factory | V2 बंद=close:बंद_होना हुआ=be+PAST [ है=PERFECT ] , | T तब_से=since:तब_से | S वह=he | C बेरोज़गार=unemployed | V है=be ।
      also:
        - ((L2 S2) V2 , (T S) C V / (S T) C V , L2 S2 V2)
        - (S , L2 S2 V2 , T C V / S C V T , L2 S2 V2)
        - कारखाना बंद हुआ, तब से वह बेरोज़गार है।
        - ((L2 S2) V2 , S C V / S C V , L2 S2 V2) ~T
      not: जब_से > कब_से @word-for-this-sense(जब_से,कब_से) / जब_तक / जब_को @fixed-pair(जब_से,तब_से)
    how-long-since.5:
      say: S मैं=i | T तीन=three घंटे=hour से=since>for-duration@since-with(से) | O इन=this+PLURAL नतीजों=result का=of | V विश्लेषण=analyze कर=do रही=PROGRESSIVE हूँ=AUXILIARY ।
      also:
        - (S T O) V
        - मैं इन नतीजों का विश्लेषण तीन घंटे से कर रही हूँ।
        - इन नतीजों का विश्लेषण मैं तीन घंटे से कर रही हूँ।
    story.1:
      say: S नोवाक_मैडम=ms-novak | R मिया=mia से=to:से | R2 एक=INDEFINITE बेकरी=bakery के_लिए=for | O2 लोगो=logo | V2 डिज़ाइन=design-verb करने=do+INFINITIVE को=to | V कहती=ask-request हैं=AUXILIARY ।
      clauses: 2=O
    story.2:
      say: S मैं=i | T सोमवार=monday से=since | V चित्र=draw बना=make रही=PROGRESSIVE हूँ=AUXILIARY , | L2 और=and | S2 हर=every आइडिया=idea:आइडिया | C2 बेकार=useless | V2 है=be !
      clauses: 2=main
    story.3:
      say: S नोवाक_मैडम=ms-novak | O दस=ten चित्र=drawing | V ठुकरा=reject देती=AUXILIARY हैं=AUXILIARY , | L2 लेकिन=but | O2 एक=INDEFINITE सादे=plain भूरे=brown गोले=circle को=OBJECT | V2 देखती=look>stare रह=remain जाती=AUXILIARY हैं=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: S मैं=i | V चाहती=want हूँ=AUXILIARY | L2 कि=that-clause | S2 आप=you:आप | O2 यह=this शानदार=magnificent बिस्कुट=cookie | R2 बेकरी_वाले=baker को=to | V2 भेज=send दें=SUBJUNCTIVE ।
      clauses: 2=O
    story.5:
      say: S मिया=mia | V सिर_हिलाती=nod है=AUXILIARY | L2 और=and | M2 मन_ही_मन=secretly:मन_ही_मन | R2 कॉफ़ी=coffee के=of उस=that कप=cup को=to | V2 धन्यवाद=thank देती=give है=AUXILIARY , | S3 जिसने=RELATIVE+ERGATIVE | O3 वह=that निशान=mark | V3 छोड़ा=leave-behind था=PAST ।
      clauses: 2=main 3=in-R2
  questions:
    - लोगो किसे चाहिए? | एक बेकरी वाले को। | एक डॉक्टर को। | एक नाई को।
    - भूरा गोला किससे बना था? | कॉफ़ी के कप से। | टूटे हुए पेन से। | चॉकलेट बिस्कुट से।

then-and-now:
  title: तब और अब
  patterns:
    past-habits:
      name: पुरानी आदतों की बात करना
      shape: S O V+ता था
      notes: past-habit-with(बजाती_थी) verb-agrees-gender
      forms: करता था, करती थी, करते थे, करती थीं
    start-stop-become:
      name: शुरू करना, बंद करना और बनना
      shape:
        - S V+ने लगा
        - S ने V+ना बंद किया
        - S C बना
      notes: start-stop-with(लगना) start-stop-with(बंद_करना) become-with(बनना)
  sentences:
    past-habits.1:
      say: S मैं=i | T हर=every दिन=day | O बाँसुरी=flute | V बजाती=play-music+HABITUAL@past-habit-with(बजाती_थी) थी=PAST ।
      also: (S T O) V
      not: बजाती थी > बजाती था @verb-agrees-gender / बजाना थी / बजा थी @past-habit-with(बजाती_थी)
    past-habits.2:
      say: S सिल्वा_जी=mr-silva | O जहाज़ों=ship के=of>for इंजन=engine | V डिज़ाइन=design-verb करते=do+HABITUAL@past-habit-with(करते_थे) थे=PAST ।
      also: O S V
    past-habits.3:
      say: S हम=we | P झरने=waterfall के_पास=near | V तैरते=swim+HABITUAL@past-habit-with(तैरते_थे) थे=PAST ।
      also: P S V
      not: तैरते थे > तैरता था / तैरते था @verb-agrees / तैरने थे @past-habit-with(तैरते_थे)
    past-habits.4:
      say: X [ क्या=QUESTION ] | S आप=you:आप | T [ पहले=earlier ] | O पोस्टकार्ड=postcard | V जमा=collect करती=do+HABITUAL@past-habit-with(करती_थीं) थीं=PAST ?
      also:
        - ((X S T) O V / (S T) O V X)
        - X S O T V
      not: करती थीं > करता था @verb-agrees / करना थीं / कर थीं @past-habit-with(करती_थीं)
    past-habits.5:
      say: S मेरे=my माता-पिता=parent | P [ अपने=own>their ] दरवाज़े=door पर=on | V ताला=lock नहीं=not लगाते=lock+PART+HABITUAL@past-habit-with(लगाते_थे) थे=PAST ।
      also:
        - P S V
        - मेरे माता-पिता अपने दरवाज़े पर ताला लगाते नहीं थे।
    start-stop-become.1:
      say: S मिया=mia | P जिम=gym | V जाने=go+INFINITIVE | Vb लगी=start:लगना@start-stop-with(लगना) है=PERFECT ।
      not: जाने > जाना @verb-form-before(लगना,OBLIQUE) / जाती / गई @verb-form-before(लगना,INFINITIVE)
    start-stop-become.2:
      say: X [ क्या=QUESTION ] | S तुम्हारी=your बेटी=daughter ने=ERGATIVE | T रात=night को=at:को | O खाँसना=cough+INFINITIVE | V बंद=stop-doing@start-stop-with(बंद_करना) कर=do दिया=PERFECTIVE [ है=PERFECT ] ?
      also:
        - (S X T O V / S T O V X / X T S O V)
        - (T S O V X / X S O T V)
      not: खाँसना > खाँस / खाँसती / खाँसता @verb-form-before(बंद_करना,INFINITIVE)
    start-stop-become.3:
      say: S नीना=nina | T ग्रेजुएशन=graduation के_बाद=after | C शोधकर्ता=researcher | V बनना=become+INFINITIVE@become-with(बनना) | Vb चाहती=want है=AUXILIARY ।
      also:
        - T S C V Vb
        - (S C T V Vb / S C V Vb T)
      not: बनना > बन / बनती / बनने @verb-form-before(चाहना,INFINITIVE)
    start-stop-become.4:
      say: S मैंने=i+ERGATIVE | O शेव=shave करना=do+INFINITIVE | V छोड़=stop-doing:छोड़ना@start-stop-with(छोड़ना) दिया=PERFECTIVE , | L2 क्योंकि=because | S2 [ मैं=i ] | O2 दाढ़ी=beard | V2 [ रखना=keep ] चाहता=want था=PAST ।
      also: (L2 S2 O2 V2 , S O V / O S V , L2 S2 O2 V2)
    start-stop-become.5:
      say: S इस=this क्षेत्र=region की=of>in जलवायु=climate | C शुष्क=dry:शुष्क | V होती=become:होना@become-with(होती_जा_रही) जा=go रही=PROGRESSIVE है=AUXILIARY ।
    story.1:
      say: S सिल्वा_जी=mr-silva | M अपनी=own>his पत्नी=wife के_साथ=with | P फ़व्वारे=fountain के_पास=next-to | V नाचते=dance थे=PAST ।
    story.2:
      say: S2 पत्नी=wife>she के=of | V2 गुज़रने=pass>die | L2 के_बाद=after | S उन्होंने=he:वे+HONORIFIC | O वहाँ=there जाना=go | V छोड़=stop-doing:छोड़ना दिया=PERFECTIVE | L3 और=and | C3 अकेले=lonely | V3 पड़=become:पड़ना गए=PERFECTIVE ।
      clauses: 3=main
    story.3:
      say: T एक=one रविवार=sunday | S उमर=omar | O उन्हें=he:वे+HONORIFIC | P वहाँ=there | V ले_जाता=take-somewhere है=AUXILIARY | L2 और=and | O2 उनकी=his:उनका पत्नी=wife>her का=of पसंदीदा=favorite गाना=song | V2 बजाने=play-music+INFINITIVE | V2b लगता=start:लगना है=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: S उमर=omar की=of छोटी-सी=small बेटी=daughter | O सिल्वा_जी=mr-silva के=of हाथ=hand | V पकड़=grab लेती=AUXILIARY है=AUXILIARY | L2 और=and | S2 दोनों=both>they | V2 नाचते=dance हैं=AUXILIARY ।
      clauses: 2=main
    story.5:
      say: S मेरी=my पत्नी=wife भी=also | P मेरे=my पैरों=foot पर=on | V चढ़=climb>step-verb जाती=HABITUAL थी=PAST !
  questions:
    - सिल्वा जी और उनकी पत्नी कहाँ नाचते थे? | फ़व्वारे के पास। | पुल पर। | अपने बगीचे में।
    - अब सिल्वा जी के साथ कौन नाचता है? | उमर की बेटी। | उमर की पत्नी। | उमर की माँ।

the-news:
  title: खबरें
  patterns:
    what-was-done:
      name: बताना कि किसी चीज़ के साथ क्या किया गया
      shape:
        - S V+आ गया
        - S M से C हो गया
      notes: passive-with(जाना) verb-form-before(जाना,PERFECTIVE) transitive-pair(होना,करना)
      forms:
        - बनाना → बनाया गया, बनाया जाएगा
        - करना → किया गया, की गई
    people-in-general:
      name: बताना कि लोग आम तौर पर क्या करते हैं
      shape:
        - लोग O V+ते हैं
        - O V+ना चाहिए
      notes: people-in-general-with(लोग) present-for-habit left-unsaid
  sentences:
    what-was-done.1:
      say: S पुराना=old पुल=bridge | M तूफ़ान=storm से=by@agent-with(से) | V क्षतिग्रस्त=damage-verb:क्षतिग्रस्त_करना हो=be@transitive-pair(होना,करना) गया=PERFECTIVE ।
      also: M S V
      not: तूफ़ान से > तूफ़ान ने / तूफ़ान को @agent-with(से) / से तूफ़ान @word-after-noun(से)
    what-was-done.2:
      say: T कल=yesterday | P सीमा=border पर=at | S दो=two आदमी=man | V गिरफ़्तार=arrest किए=do+PERFECTIVE गए=PASSIVE@passive-with(जाना) ।
      also: (T P S) V
      not: किए गए > करना गए / करता गए @verb-form-before(जाना,PERFECTIVE) / किया गए @verb-agrees
    what-was-done.3:
      say: S लाइब्रेरी=library | T अगले=next साल=year | M दोबारा=again:दोबारा>rebuild | V बनाई=build>rebuild जाएगी=PASSIVE+FUTURE@passive-with(जाना) ।
      also: (S T M) V
      not: बनाई जाएगी > बनाया जाएगी @noun-gender(लाइब्रेरी,FEMININE) / बनाना जाएगी @verb-form-before(जाना,PERFECTIVE) / बनाई आएगी @passive-with(जाना)
    what-was-done.4:
      say: P [ एक=INDEFINITE ] गुफा=cave में=in | S [ एक=INDEFINITE ] दुर्लभ=rare मकड़ी=spider | V खोजी=discover गई=PASSIVE@passive-with(जाना) [ है=PERFECT ] ।
      also: S P V
    what-was-done.5:
      say: O हमें=we+ACCUSATIVE | M जोखिमों=risk के_बारे_में=about | V आगाह=warn नहीं=not किया=do+PERFECTIVE गया=PASSIVE@passive-with(जाना) [ था=PAST ] ।
      also:
        - M O V
        - हमें जोखिमों के बारे में नहीं आगाह किया गया था।
    people-in-general.1:
      say: P भारत=india में=in | S लोग=people@people-in-general-with(लोग) | M कई=several>many [ तरह=kind>different के=of ] मसालों=spice से=with:से | O खाना=food>cook | V पकाते=cook हैं=AUXILIARY ।
      also: ((P S) (M O) V / P M S O V / P O S M V)
    people-in-general.2:
      say: S लोग=people@people-in-general-with(लोग) | M भारी=heavy>huge मात्रा=amount में=in | O खाना=food | V बर्बाद=waste करते=do हैं=AUXILIARY ।
      also: (S M O) V
      not: करते हैं > करता है / करते है / करता हैं @verb-agrees
    people-in-general.3:
      say: O हर=every सुर्खी=headline पर=on | V यकीन=believe नहीं=not करना=do+INFINITIVE | Vb चाहिए=should@advice-with(चाहिए) ।
      notes: left-unsaid
      also:
        - हर सुर्खी पर यकीन करना नहीं चाहिए।
        - हर सुर्खी पर यकीन नहीं करते।
        - हर सुर्खी पर नहीं यकीन करना चाहिए।
      not: करना > कर / करते / करो @verb-form-before(चाहिए,INFINITIVE)
    people-in-general.4:
      say: P यहाँ=here | S लोग=people@people-in-general-with(लोग) | T आम_तौर_पर=normally | O शादी=wedding [ का=of जश्न=celebrate ] | M कैसे=how | V मनाते=celebrate हैं=AUXILIARY ?
      also: ((P S T O) M V / (P S T) M O V)
    people-in-general.5:
      say: P तटीय=coastal गाँवों=village में=in | S लोग=people@people-in-general-with(लोग) | T आम_तौर_पर=generally | O मछली=fish | M ज़्यादा=more | V खाते=eat हैं=AUXILIARY ।
      also: (P S T) (O M) V
      not: लोग > लोगों / लोगों ने / लोगों से @subject-case(NOMINATIVE)
    story.1:
      say: S लोग=people | O अर्थव्यवस्था=economy पर=on>about लियो=leo के=of गंभीर=serious लेख=article | T कम_ही=rarely | V पढ़ते=read हैं=AUXILIARY ।
    story.2:
      say: T एक_दिन=one-day | S वह=he | O2 एक=INDEFINITE तोते=parrot को=OBJECT | V2 बचाने=rescue+INFINITIVE | L2 के_लिए=for>so-that | P पेड़=tree पर=on | V चढ़ता=climb है=AUXILIARY | L3 और=and | V3 उतर=descend नहीं=not पाता=manage:पाना>can ।
      clauses: 3=main
    story.3:
      say: S तोता=parrot तो=EMPHASIS | M उड़कर=fly+CONVERB | P घर=home | V चला_जाता=go>fly है=AUXILIARY , | L2 लेकिन=but | O2 लियो=leo को=OBJECT | S2 दमकलकर्मी=firefighter | V2 बचाते=rescue हैं=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: T अगली=next सुबह=morning | S उसकी=his तस्वीर=photo | P हर=every अखबार=newspaper में=in | V छापी=print जाती=PASSIVE है=AUXILIARY ।
    story.5:
      say: T दस=ten साल=year बाद=after | S मैं=i | Tb आखिरकार=finally | C मशहूर_हस्ती=celebrity | V बन=become>be ही=EMPHASIS गया=PERFECTIVE !
  questions:
    - लियो के लेख किस बारे में होते हैं? | अर्थव्यवस्था के बारे में। | जंगली जानवरों के बारे में। | मशहूर लोगों के बारे में।
    - तोते का क्या होता है? | वह उड़कर घर चला जाता है। | दमकलकर्मी उसे पकड़ लेते हैं। | वह पेड़ पर ही रह जाता है।

guessing:
  title: अंदाज़ा लगाना
  patterns:
    what-may-be:
      name: बताना कि क्या मुमकिन है
      shape:
        - S C हो सकता है
        - शायद S V
      notes: possibility-with(हो_सकता_है) possibility-with(शायद) subjunctive-for-unreal
    must-or-seems:
      name: बताना कि क्या ज़रूर सच होगा या सच लगता है
      shape:
        - S ज़रूर C होगा
        - S C लगता है
      notes: deduction-with(होगा) seeming-with(लगना)
      forms: होगा, होगी, होंगे, होंगी
  sentences:
    what-may-be.1:
      say: S चाबियाँ=key | P तुम्हारे=your बैकपैक=backpack में=in | V हो=be सकती=may:सकना@possibility-with(सकना) हैं=AUXILIARY ।
      also: P S V
      not: हो सकती > होना सकती / होती सकती @verb-form-before(सकना,STEM) / हो सकते @noun-gender(चाबी,FEMININE)
    what-may-be.2:
      say: E आपको=you:आप+DATIVE | S हल्का=mild संक्रमण=infection | V हो=be>have सकता=may:सकना@possibility-with(सकना) है=AUXILIARY ।
      not: सकता है > सकती हैं / सकते हैं / सकती है @word-agrees-with(सकता,संक्रमण)
    what-may-be.3:
      say: T आज_रात=tonight | S बर्फ़ीला_तूफ़ान=snowstorm | V आ=come>exist सकता=may:सकना@possibility-with(सकना) है=AUXILIARY ।
      also: S T V
      not: आ > आना / आएगा / आता @verb-form-before(सकना,STEM)
    what-may-be.4:
      say: O वे=that+PLURAL मशरूम=mushroom | X मत=not:मत | V खाओ=eat+IMPERATIVE , | L2 क्योंकि=because | S2 [ वे=they ] | C2 ज़हरीले=poisonous | V2 हो=be सकते=may:सकना@possibility-with(सकना) हैं=AUXILIARY ।
      also:
        - (O V X , L2 S2 C2 V2 / L2 S2 C2 V2 , O X V)
        - X V O , L2 S2 C2 V2
        - O (X V) , S2 C2 V2 ~L2
    what-may-be.5:
      say: X शायद=perhaps>may@possibility-with(शायद) | S हम=we | T सूर्यास्त=sunset से_पहले=before | P बंदरगाह=harbor | Xb न=not:न | V पहुँच=reach+STEM | Vb पाएँ=manage:पाना+SUBJUNCTIVE@subjunctive-for-unreal ।
      also: (X S T P) (Xb V) Vb
    must-or-seems.1:
      say: E आपको=you:आप+DATIVE | M अपनी=own>your बेटी=daughter पर=on | S बहुत=very गर्व=proud:गर्व_होना | V होगा=be+PRESUMPTIVE>must-deduction@deduction-with(होगा) ।
      also: M E S V
      not: होगा > होगी / होंगी @word-agrees-with(होगा,गर्व) / पड़ेगा @deduction-with(होगा)
    must-or-seems.2:
      say: S नोवाक_मैडम=ms-novak | M मेरी=my प्रगति=progress से=with:से | C संतुष्ट=satisfied | V लगती=seem@seeming-with(लगना) हैं=AUXILIARY ।
      also: M S C V
    must-or-seems.3:
      say: P इस=this हिसाब=calculation में=in | X [ ज़रूर=must-deduction ] | S [ कोई=some:कोई ] गलती=mistake | V होगी=exist+PRESUMPTIVE@deduction-with(होगी) ।
      also:
        - (X P S / P S X) V
        - X S P V
      not: होगी > होगा / होंगे @noun-gender(गलती,FEMININE) / चाहिए @deduction-with(होगी)
    must-or-seems.4:
      say: S इस=this होटल=hotel की=of>at कीमतें=price | C वाजिब=reasonable | V लगती=seem@seeming-with(लगना) हैं=AUXILIARY ।
      also: कीमतें इस होटल की वाजिब लगती हैं।
      not: लगती > लगते / लगता @noun-gender(कीमत,FEMININE) / लगाती @word-for-this-sense(लगना,लगाना)
    must-or-seems.5:
      say: S यह=this कंगन=bracelet | C बहुत=very सस्ता=cheap | V है=be , | L2 इसलिए=so | S2 [ यह=this>it ] | X2 [ ज़रूर=must-deduction ] | C2 नकली=fake | V2 होगा=be+PRESUMPTIVE@deduction-with(होगा) ।
      clauses: 2=main
      also:
        - S C V , L2 (X2 S2 C2 / S2 C2 X2) V2
        - S C V , (S2 X2) C2 V2 ~L2
    story.1:
      say: S सारा=sara | P घर=home | V आती=come है=AUXILIARY | L2 और=and | P2 मेज़=table पर=on | O2 एक=INDEFINITE अजीब-सी=strange काली=black चीज़=object | V2 देखती=see>find है=AUXILIARY ।
      clauses: 2=main
    story.2:
      say: S वह=she | V सोचती=think है=AUXILIARY | L2 कि=that-clause | X2 शायद=perhaps>may | S2 यह=this>it | R2 उमर=omar के=of ज्वालामुखी=volcano वाले=about:वाला पाठ=lesson के_लिए=for | C2 कोई=some:कोई पत्थर=rock | V2 हो=be+SUBJUNCTIVE ।
      clauses: 2=O
    story.3:
      say: S यह=this | X ज़रूर=must-deduction | C दस_लाख=million साल=year पुराना=old | V होगा=be+PRESUMPTIVE !
    story.4:
      say: S उमर=omar | C शर्मिंदा=embarrassed | V लगता=seem है=AUXILIARY | L2 और=and | M2 धीरे_से=quietly | P2 उस=it पर=on | O2 एक=INDEFINITE मोमबत्ती=candle | V2 लगा=put:लगाना देता=AUXILIARY है=AUXILIARY ।
      clauses: 2=main
    story.5:
      say: S सारा=sara | O उसे=he | V चूमती=kiss है=AUXILIARY | L2 और=and | M2 हिम्मत_से=bravely | O2 अपने=own>her जन्मदिन=birthday के=of केक=cake का=of एक=one टुकड़ा=piece | V2 खाती=eat है=AUXILIARY ।
      clauses: 2=main
  questions:
    - सारा उस चीज़ को क्या समझती है? | पत्थर। | टोपी। | खिलौना।
    - वह चीज़ असल में क्या है? | केक। | लैंप। | ब्रेड।

obstacles:
  title: रुकावटें
  patterns:
    too-or-enough:
      name: बताना कि कुछ हद से ज़्यादा है या काफ़ी है
      shape:
        - S M के लिए बहुत C है
        - S इतना C नहीं है कि … V
      notes: too-much-with(बहुत_ज़्यादा) enough-with(इतना_…_कि) enough-with(लायक)
    against-expectation:
      name: बताना कि कोई बात फिर भी सच है
      shape: हालाँकि S V , फिर भी S V
      notes: although-with(हालाँकि) fixed-pair(हालाँकि,फिर_भी)
  sentences:
    too-or-enough.1:
      say: S यह=this सड़क=street | M बस=bus के_लिए=for | C बहुत=very>too@too-much-with(के_लिए_बहुत) तंग=narrow | V है=be ।
      also:
        - M S C V
        - S C V M
      not: बस के_लिए > के_लिए बस @word-after-noun(के_लिए) / बस की_लिए / बस का_लिए @word-never-changes(के_लिए)
    too-or-enough.2:
      say: S चाकू=knife | C इतना=so-degree>enough@enough-with(इतना_…_कि) तेज़=sharp | V नहीं=not [ है=be ] | L2@linker-first कि=that-clause | O2 अनानास=pineapple | V2 काट=cut सके=can+SUBJUNCTIVE ।
      also: चाकू तेज़ इतना नहीं है कि अनानास काट सके।
      not: इतना > जितना / कितना @fixed-pair(इतना,कि) / इतनी @word-agrees-with(इतना,चाकू)
    too-or-enough.3:
      say: E मुझमें=i+in | M शतरंज=chess खेलने=play लायक=worth>enough@enough-with(लायक) | S धैर्य=patience | V नहीं=not [ है=be>have ] ।
      also:
        - M S E V
        - M E S V
      not: खेलने > खेलना @postposition-takes-case(लायक,OBLIQUE) / खेलती / खेलूँ @verb-form-before(लायक,INFINITIVE)
    too-or-enough.4:
      say: P महासागर=ocean में=in | S बहुत=very>too@too-much-with(बहुत_ज़्यादा) [ ज़्यादा=more>much ] प्लास्टिक=plastic | V है=exist ।
      also:
        - S P V
        - महासागर में प्लास्टिक बहुत ज़्यादा है।
    too-or-enough.5:
      say: X [ क्या=QUESTION ] | S आपका=your:आपका बेटा=son | C इतना=so-degree>enough@enough-with(इतना_…_कि) बड़ा=big>old | V है=be | L2@linker-first कि=that-clause | M2 अकेले=alone | V2 सफ़र=travel कर=do सके=can+SUBJUNCTIVE ?
      also:
        - (S X C V / S C V X) L2 M2 V2
        - S C V L2 M2 V2 X
    against-expectation.1:
      say: L2 हालाँकि=although@although-with(हालाँकि) | P2 रास्ते=path में=in | S2 खड़ी_चढ़ाई=steep | V2 थी=be+PAST , | L फिर_भी=nevertheless>although | S हम=we | P चोटी=top पर=on | V पहुँच=reach गए=PERFECTIVE ।
      also:
        - ((L2 P2) S2 V2 , (L S) P V / S L P V , L2 P2 S2 V2)
        - P2 S2 V2 , (L S) P V ~L2
        - ((L2 P2) S2 V2 , S P V / S P V , L2 P2 S2 V2) ~L
      not: फिर_भी > इसलिए / ताकि / बल्कि @fixed-pair(हालाँकि,फिर_भी)
    against-expectation.2:
      say: L2 हालाँकि=although@although-with(हालाँकि) | S2 वह=she | C2 प्रतिभाशाली=talented | V2 है=be , | L फिर_भी=nevertheless>although | E उसमें=she+in | M ज़्यादा=more>much | S आत्मविश्वास=confidence | V नहीं=not [ है=be>have ] ।
      also:
        - (L2 S2) C2 V2 , (L E) (M S) V
        - S2 C2 V2 , (L E) (M S) V ~L2
        - ((L2 S2) C2 V2 , E (M S) V / E (M S) V , L2 S2 C2 V2) ~L
      not: हालाँकि > के_बावजूद @word-for-this-sense(हालाँकि,के_बावजूद) / क्योंकि / ताकि @fixed-pair(हालाँकि,फिर_भी)
    against-expectation.3:
      say: E मुझे=i+DATIVE | O अपने=own>my पेशे=profession से=with:से | V प्यार=love:प्यार_होना है=be , | L2 हालाँकि=although@although-with(हालाँकि) | S2 [ वह=it ] | T2 अक्सर=often | C2 तनाव_भरा=stressful | V2 होता=be है=AUXILIARY ।
      also: ((E O) V , L2 (S2 T2) C2 V2 / L2 (S2 T2) C2 V2 , (E O) V)
    against-expectation.4:
      say: L2 हालाँकि=although@although-with(हालाँकि) | S2 वे=they | T2 अक्सर=often | V2 झगड़ते=argue हैं=AUXILIARY , | L फिर_भी=nevertheless>although | S [ वे=they ] | O एक-दूसरे=each-other की=of | V इज़्ज़त=respect-verb करते=do हैं=AUXILIARY ।
      also:
        - (L2 S2 T2) V2 , (L S) O V
        - (S2 T2) V2 , (L S) O V ~L2
        - (L2 (S2 T2) V2 , S O V / S2 O V , L2 (S T2) V2) ~L
      not: फिर_भी > इसलिए / क्योंकि / बल्कि @fixed-pair(हालाँकि,फिर_भी)
    against-expectation.5:
      say: S उसने=he+ERGATIVE | O मुझे=i+ACCUSATIVE | V पहचान=recognize लिया=PERFECTIVE , | L2 हालाँकि=although@although-with(हालाँकि) | S2 मैंने=i+ERGATIVE | O2 हेलमेट=helmet | V2 पहन=wear रखा=DURATIVE@lasting-state(रखा) था=PAST ।
      also:
        - ((L2 S2) O2 V2 , (S O) V / O S V , L2 S2 O2 V2)
        - S O V , S2 L2 O2 V2
    story.1:
      say: S टॉम=tom का=of रेस्टोरेंट=restaurant | M नीना=nina के=of जन्मदिन=birthday की=of पार्टी=party के_लिए=for | C बहुत=very>too छोटा=small | V है=be ।
    story.2:
      say: L2 हालाँकि=although | E2 उसके=his>he पास=near | R2 सबके=everyone लिए=for | S2 काफ़ी=enough खाना=food | V2 है=be>have , | L लेकिन=but>although | S कुर्सियाँ=chair | C सिर्फ़=only बारह=twelve | V हैं=be>have ।
    story.3:
      say: L2 हालाँकि=although | E2 सिल्वा_जी=mr-silva को=DATIVE | O2 तेज़=loud संगीत=music से=from | V2 नफ़रत=hate:नफ़रत_होना है=be , | L फिर_भी=nevertheless>although | S वे=he:वे+HONORIFIC | M उदारता_से=generously:उदारता_से | O अपना=own>his बगीचा=garden देने=give की=of | V पेशकश=offer करते=do हैं=AUXILIARY ।
    story.4:
      say: T आधी_रात=midnight तक=until:तक | S छात्र=student | M इतने=so-degree>too | V थक=tired:थकना जाते=AUXILIARY हैं=be | L2@linker-first कि=that-clause | V2 नाच=dance नहीं=not पाते=manage:पाना , | L3 और=and | S3 संगीत=music | V3 रुक=stop जाता=AUXILIARY है=AUXILIARY ।
      clauses: 3=main
    story.5:
      say: O@fragment-alone बस=only:बस एक=one गाना=song और=more:और , | X प्लीज़=please:प्लीज़ , | L2 और=and | M2 थोड़ा=a-little ज़ोर_से=loudly !
      clauses: 2=main
  questions:
    - टॉम के पास किस चीज़ की कमी है? | कुर्सियों की। | खाने की। | प्लेटों की।
    - आधी रात को और संगीत कौन चाहता है? | सिल्वा जी। | नीना। | छात्र।
