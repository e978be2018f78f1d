understatement:
  title: दबे शब्दों में
  patterns:
    double-negative:
      name: उल्टी बात को नकारकर हाँ कहना
      shape:
        - S असंभव नहीं है
        - यह नहीं कि S नहीं V
      notes: double-negative negation-before-verb
      forms:
        - संभव → असंभव नहीं
        - सामान्य → असामान्य नहीं
    dry-irony:
      name: हल्के व्यंग्य से बात कहना
      shape:
        - O को शायद ही C कहा जाए
        - S और चाहे जो हो , C नहीं है
      notes: understatement-with(शायद_ही) understatement-with(और_चाहे_जो_हो)
  sentences:
    double-negative.1:
      say: T साल=year के=of इस=this समय=time | S कीमतों=price का=of घटना-बढ़ना=fluctuate | C असामान्य=unusual | X नहीं=not@double-negative | V है=be ।
      also:
        - S T C X V
        - (T S) C X ~V
        - कीमतों का साल के इस समय घटना-बढ़ना असामान्य नहीं है।
        - कीमतों का साल के इस समय घटना-बढ़ना असामान्य नहीं।
      not: असामान्य नहीं > असामान्य मत @word-for-this-sense(नहीं,मत) / असामान्य बिना @negation-with(नहीं) / असामान्य न नहीं @word-not-needed(न)
    double-negative.2:
      say: S आपका=your:आपका प्रस्ताव=proposal | C खूबियों=merit से=from खाली=empty>without | V नहीं=not@double-negative [ है=be ] , | L2 लेकिन=but | E2 इसे=it:यह+DATIVE | S2 ज़्यादा=more व्यावहारिक=realistic बजट=budget की=of ज़रूरत=need | V2 है=be>need ।
      clauses: 2=main
      also: आपका प्रस्ताव खूबियों से खाली नहीं है, पर इसे ज़्यादा व्यावहारिक बजट की ज़रूरत है।
      not: से खाली > को खाली / ने खाली / पर खाली @verb-takes-preposition(खाली,से)
    double-negative.3:
      say: S दोनों=both>two परिवारों=family के_बीच=between सुलह=reconciliation | T अब=now भी=even | C असंभव=impossible | V नहीं=not@double-negative [ है=be ] ।
      also:
        - T S C V
        - दोनों परिवारों के बीच अब भी सुलह असंभव नहीं है।
        - दोनों परिवारों के बीच सुलह असंभव नहीं है, अब भी।
        - सुलह दोनों परिवारों के बीच अब भी असंभव नहीं है।
    double-negative.4:
      say: S मैं=i | O [ यह=this ] | V नहीं=not कह=say सकती=can | L2 कि=that-clause | E2 मुझे=i+DATIVE | S2 [ अपने=own>my ] छात्र=student जीवन=life:जीवन>year की=of याद=nostalgia:याद | V2 नहीं=not>none@double-negative आती=come>feel ।
      clauses: 2=in-O
      also:
        - O S V L2 E2 S2 V2
        - मैं यह कह नहीं सकती कि मुझे अपने छात्र जीवन की याद नहीं आती।
    double-negative.5:
      say: S हम=we | M ऐसी=such कठिन=arduous यात्रा=journey के=of जोखिमों=risk से=from | C अनजान=unaware | V नहीं=not@double-negative [ हैं=be ] ।
      also: M S C V
      not: से अनजान > को अनजान / पर अनजान / का अनजान @verb-takes-preposition(अनजान,से)
    dry-irony.1:
      say: S एक=one हफ़्ते=week में=in तीन=three छाते=umbrella खोना=lose | X शायद_ही=hardly-ironic@understatement-with(शायद_ही) | C अचूक=infallible याददाश्त=memory का=of सबूत=proof | V हो=be+SUBJUNCTIVE ।
      also:
        - (S C X / X S C) V
        - तीन छाते एक हफ़्ते में खोना शायद ही अचूक याददाश्त का सबूत हो।
        - तीन छाते एक हफ़्ते में खोना अचूक याददाश्त का सबूत शायद ही हो।
      not: शायद_ही > शायद_भी / ही_शायद / शायद_तक @fixed-expression(शायद_ही)
    dry-irony.2:
      say: P एयरपोर्ट=airport और=and हाईवे=highway के_बीच=between | S हमारा=our होटल=hotel | X और_चाहे_जो_हो=anything-but:और_चाहे_जो_हो@understatement-with(और_चाहे_जो_हो) , | C शांत=tranquil [ तो=EMPHASIS ] | V नहीं=not था=be+PAST ।
      also:
        - (X , P S C V / S P X , C V)
        - हाईवे और एयरपोर्ट के बीच हमारा होटल और चाहे जो हो, शांत तो नहीं था।
        - एयरपोर्ट और हाईवे के बीच हमारा होटल शांत तो नहीं था।
      not: और_चाहे_जो_हो > और_चाहे_क्या_हो / और_चाहिए_जो_हो / और_चाहे_जिस_हो @fixed-expression(और_चाहे_जो_हो)
    dry-irony.3:
      say: M तुम्हारे=your संदेश=message को_देखते_हुए=judging-by | S संक्षिप्तता=brevity | C तुम्हारी=your सबसे=most बड़ी=great-degree खूबी=strong-point | X@particle-after-focus(तो) [ तो=EMPHASIS>exactly@understatement-with(तो_नहीं) ] | V नहीं=not [ है=be ] ।
      also:
        - (M (S X) C V / S C X V , M)
        - M C S X V
    dry-irony.4:
      say: O दो=two गाजरों=carrot और=and एक=one ठंडे=cold आलू=potato को=OBJECT | X शायद_ही=hardly-ironic@understatement-with(शायद_ही) | C शाही=opulent दावत=dinner:दावत | V कहा=call-name>be जाए=PASSIVE+SUBJUNCTIVE ।
      also:
        - (O C X / X O C) V
        - एक ठंडे आलू और दो गाजरों को शायद ही शाही दावत कहा जाए।
      not: कहा जाए > कहना जाए / कहने जाए @verb-form-before(जाना,PERFECTIVE) / कहा जाना @verb-form-after(शायद_ही,SUBJUNCTIVE)
    dry-irony.5:
      say: S तकनीकी=technical शब्दजाल=jargon से=with:से भरी=full उसकी=her व्याख्या=explanation | X और_चाहे_जो_हो=anything-but:और_चाहे_जो_हो@understatement-with(और_चाहे_जो_हो) , | R नौसिखिए=beginner के_लिए=for>to | C मददगार=helpful [ तो=EMPHASIS ] | V नहीं=not थी=be+PAST ।
      also:
        - (S R X , C V / X , (S R) C V / R S X , C V)
        - उसकी तकनीकी शब्दजाल से भरी व्याख्या और चाहे जो हो, नौसिखिए के लिए मददगार तो नहीं थी।
        - उसकी तकनीकी शब्दजाल से भरी व्याख्या नौसिखिए के लिए और चाहे जो हो, मददगार तो नहीं थी।
    story.1:
      say: T घंटों=hour की=of कड़ी=painstaking मेहनत=work-noun:मेहनत के_बाद=after | S उमर=omar ने=ERGATIVE | R सारा=sara को=to | O जन्मदिन=birthday का=of बिल्कुल=completely:बिल्कुल काला=black केक=cake | V परोसा=serve ।
    story.2:
      say: O इसे=it:यह | C शाहकार=masterpiece तो=EMPHASIS | X शायद_ही=hardly-ironic | V कहा=call-name>be जाए=PASSIVE , | L2 लेकिन=but | S2 बीच_का_हिस्सा=middle | C2 पूरी_तरह=entirely बेस्वाद=without:बे+flavor भी=also | V2 नहीं=not है=be ।
      clauses: 2=main
    story.3:
      say: S तिलमिलाए_हुए=indignant उमर=omar ने=ERGATIVE | O एक=one टुकड़ा=slice काटने=cut की=of | V कोशिश=try की=do | L2 और=and | S2 चाकू=knife | V2 टूट=break-intransitive गया=PERFECTIVE ।
      clauses: 2=main
    story.4:
      say: T तभी=then:तभी | S टॉम=tom | M एक=INDEFINITE लाजवाब=impeccable:लाजवाब केक=cake लेकर=take>with | V पहुँचा=arrive , | O2 जिसका=RELATIVE ऑर्डर=order:ऑर्डर_देना | S2 सारा=sara ने=ERGATIVE | T2 एक=one हफ़्ते=week पहले=earlier>beforehand ही=EMPHASIS | V2 दे=give>order दिया=PERFECTIVE था=PAST ।
      clauses: 2=in-M
    story.5:
      say: T शादी=marriage के=of दस=ten साल=year बाद=after , | X@aside-after-phrase मेरी=my जान=life:जान>dear , | S यह=this आपदा=calamity | C पूरी_तरह=wholly अप्रत्याशित=unexpected तो=EMPHASIS | V नहीं=not थी=be+PAST ।
  questions:
    - उमर ने टुकड़ा काटने की कोशिश की, तो क्या हुआ? | चाकू टूट गया। | प्लेट गिर गई। | उसकी उँगली में चोट लग गई।
    - टॉम केक क्यों लाया? | सारा ने ऑर्डर दिया था। | उमर ने मदद माँगी थी। | वह रेस्टोरेंट में बच गया था।

speeches:
  title: भाषण
  patterns:
    rhetorical-question:
      name: ऐसा सवाल पूछना जिसका जवाब नहीं चाहिए
      shape:
        - कौन है , जो … न V ?
        - भला S कैसे V ?
      notes: rhetorical-question question-word-before-verb
    balanced-opposites:
      name: दो उलटी बातों में संतुलन बनाना
      shape:
        - S … V , और S … V
        - S … नहीं , बल्कि … V
      notes: parallel-halves word-for-this-sense(बल्कि,लेकिन)
  sentences:
    rhetorical-question.1:
      say: S हममें=we+among से=from कौन=who@rhetorical-question | V है=be , | S2 जो=RELATIVE | T2 कभी=ever>never | O2 मुश्किल=difficult काम=task टालने=postpone के=of लालच=temptation में=in | V2 न=not:न पड़ा=succumb:पड़ना हो=SUBJUNCTIVE ?
      clauses: 2=in-S
      also:
        - S V , S2 O2 T2 V2
        - कौन है हममें से, जो कभी मुश्किल काम टालने के लालच में न पड़ा हो?
        - हममें कौन है, जो कभी मुश्किल काम टालने के लालच में न पड़ा हो?
        - हममें से कौन है, जो कभी मुश्किल काम टालने के लालच में पड़ा न हो?
      not: कौन > किस / किसने / किसे @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: L2 अगर=if | S2 हमने=we+ERGATIVE | O2 विरासत=inheritance>inherit में=in मिला=get:मिलना सब_कुछ=everything | V2 लुटा=squander दिया=PERFECTIVE , | L तो=then:तो | S आने_वाली_पीढ़ियाँ=posterity | M हमारे=our>we बारे_में=about | O क्या=what@rhetorical-question | V सोचेंगी=think+FUTURE ?
      also:
        - ((L2 S2) O2 V2 , L (S M) O V / S M O V , L2 S2 O2 V2 L / L2 O2 S2 V2 , L S M O V)
        - आने वाली पीढ़ियाँ हमारे बारे में क्या सोचेंगी, अगर हमने विरासत में मिला सब कुछ लुटा दिया?
        - (S2 O2) V2 , L (S M) O V ~L2
    rhetorical-question.3:
      say: M काम=work-noun पूरा=finish करने=do की=of लगन=tenacity के_बिना=without | S बड़ी=great-degree प्रतिभा=talent का=of | C क्या=what@rhetorical-question फ़ायदा=use-benefit | V [ है=be ] ?
      also:
        - (S M C V / S C V , M / C V S M)
        - काम पूरा करने की लगन के बिना बड़ी प्रतिभा का फ़ायदा क्या है?
      not: प्रतिभा का > प्रतिभा की / प्रतिभा के @noun-gender(फ़ायदा,MASCULINE) / प्रतिभा @word-needed(का)
    rhetorical-question.4:
      say: X [ भला=EMPHASIS@rhetorical-question ] | O2 ऐसे=such निष्ठुर=callous व्यवहार=behavior को=OBJECT | V2 अनदेखा=condone करके=do+CONVERB [ भी=even>nevertheless ] | S मैं=i | O खुद=self को=OBJECT | C डॉक्टर=doctor | M कैसे=how | V कह=call-name सकती=can हूँ=AUXILIARY ?
      also: ((X O2-V2 S) (O C M / M O C / O M C) / (O2-V2 S) O C X M) V
    rhetorical-question.5:
      say: X [ क्या=QUESTION@rhetorical-question ] | S आप=you-plural:आप | Xb सचमुच=really | V मानते=believe:मानना हैं=AUXILIARY | L2 कि=that-clause | S2 साफ़=clean पानी=water | M2 बाकी=other:बाकी चीज़ों=thing की_तरह=like-similar | C2 महज़=only:महज़ [ एक=INDEFINITE ] बिकाऊ_चीज़=commodity | V2 है=be ?
      clauses: 2=O
      also:
        - (X (S Xb) / S X Xb) V L2 (S2 M2) C2 V2
        - S Xb V L2 (S2 M2) C2 V2 X
      not: चीज़ों की_तरह > चीज़ें की_तरह @postposition-takes-case(की_तरह,OBLIQUE) / चीज़ों का_तरह @word-never-changes(की_तरह) / की_तरह चीज़ों @word-after-noun(की_तरह)
    balanced-opposites.1:
      say: S भरोसा=trust-noun | T बरसों=year:बरस+many में=in | V बनता=build:बनना है=AUXILIARY , | L2 लेकिन=but@parallel-halves | T2 पल=moment>second-time भर=only:भर में=in | V2 टूट=break-intransitive>lose जाता=AUXILIARY है=AUXILIARY ।
      clauses: 2=main
      also:
        - T S V , L2 T2 V2
        - भरोसा बनता बरसों में है, लेकिन टूट पल भर में जाता है।
        - S V T , L2 V2 T2
      not: बनता > बनाता @transitive-pair(बनना,बनाना) / बनती @noun-gender(भरोसा,MASCULINE) / बनते @verb-agrees
    balanced-opposites.2:
      say: S शोहरत=fame | C मुखर=loud:मुखर और=and क्षणिक=ephemeral | V [ होती=be ] है=AUXILIARY , | L2 जबकि=whereas@parallel-halves | S2 सच्ची=genuine दोस्ती=friendship | C2 शांत=quiet और=and स्थायी=lasting ।
      also:
        - (S2 C2 V , L2 S C / S C , L2 S2 C2 V)
        - शोहरत क्षणिक और मुखर होती है, जबकि सच्ची दोस्ती स्थायी और शांत।
        - शोहरत क्षणिक और मुखर होती है, जबकि सच्ची दोस्ती शांत और स्थायी।
        - शोहरत मुखर और क्षणिक होती है, जबकि सच्ची दोस्ती स्थायी और शांत।
    balanced-opposites.3:
      say: S हम=we | M अतीत=past-noun का=of शोक_मनाने=lament नहीं=not , | Mb [ बल्कि=but-rather@parallel-halves ] भविष्य=future की=of तैयारी=prepare:तैयारी_करना करने=do | V आए=come हैं=PERFECT ।
      also:
        - S M V , Mb
        - हम भविष्य की तैयारी करने आए हैं, अतीत का शोक मनाने नहीं।
      not: बल्कि > ताकि / जबकि / क्योंकि @fixed-pair(नहीं,बल्कि)
    balanced-opposites.4:
      say: P एकांत=solitude में=in | S मैंने=i+ERGATIVE | O खुद=self को=OBJECT | V समझना=understand सीखा=learn , | L2 और=and@parallel-halves | P2 संगत=companionship में=in | O2@focus-last दूसरों=other को=OBJECT ।
      clauses: 2=main
      notes: repeat-left-out
      also:
        - (S P O V , L2 P2 O2 / (S P) O L2 P2 O2 V)
        - (S O P V , L2 O2 P2 / S O P L2 O2 P2 V)
        - (P S) O V , P2 O2 ~L2
    balanced-opposites.5:
      say: M हर=every नए=new दोस्त=friend के_साथ=with | S हमारे=our दुख=sorrow | V घटते=diminish हैं=AUXILIARY | L2 और=and@parallel-halves | S2 [ हमारे=our ] सुख=joy | V2 बढ़ते=multiply हैं=AUXILIARY ।
      clauses: 2=main
      also:
        - (S M V L2 S2 V2 / M S2 V2 L2 S V)
        - हर नए दोस्त के साथ हमारे दुख घटते और हमारे सुख बढ़ते हैं।
      not: बढ़ते > बढ़ाते @transitive-pair(बढ़ना,बढ़ाना) / बढ़ता / बढ़ती @verb-agrees
    story.1:
      say: S नगरपालिका=town:नगरपालिका | O पुराने=old जर्जर=derelict पुल=bridge को=OBJECT गिराने=demolish की=of | V योजना=plan-verb बना=make रही=PROGRESSIVE थी=PAST , | L2 इसलिए=so | S2 सिल्वा_जी=mr-silva | M2 बोलने=speak के_लिए=for>so-that | V2 खड़े=stand-up हुए=be+PAST ।
      clauses: 2=main
    story.2:
      say: S आपमें=you-plural:आप+among से=from किसने=who>which | T बचपन=child:बचपन में=in | P उस=that पुल=bridge से=from | O मछली_पकड़ना=fish-verb | V नहीं=not सीखा=learn ?
    story.3:
      say: T हमारी=our जवानी=youth में=in | S उसने=it+ERGATIVE | R हमें=we | V सहारा=support दिया=give , | L2 और=and | T2 उसके=its बुढ़ापे=old-age में=in | E2 हमें=we+DATIVE | R2 उसे=it | V2 सहारा=support देना=give होगा=must:होना ।
      clauses: 2=main
    story.4:
      say: T ज़ोरदार=resounding तालियों=applause के_बाद=after | S किसी=someone ने=ERGATIVE | V पूछा=ask | L2 कि=that-clause | M2 मरम्मत=repair-noun की=of योजना_बनाने=plan-verb में=in | S2 कितना_समय=how-long | V2 लगेगा=take-time+FUTURE ।
      clauses: 2=O
    story.5:
      say: S सिल्वा_जी=mr-silva ने=ERGATIVE | P अपने=own>his बैग=bag से=from | O बारीकी=precision>meticulous से=ADVERBIAL बने=make:बनना वे=that+PLURAL नक्शे=technical-drawing | V निकाले=take-out>take , | O2 जो=RELATIVE | S2 उन्होंने=he:वे+HONORIFIC | T2 बीस=twenty साल=year पहले=earlier | V2 पूरे=finish कर=do लिए=PERFECTIVE थे=PAST ।
      clauses: 2=in-O
  questions:
    - सिल्वा जी ने सुनने वालों को क्या याद दिलाया? | मछली पकड़ना सीखना। | पैदल स्कूल जाना। | एक भीषण बाढ़।
    - उनके बैग में क्या था? | मरम्मत के नक्शे। | उनकी पत्नी की तस्वीरें। | पुल का एक पत्थर।

contracts:
  title: अनुबंध
  patterns:
    rights-and-duties:
      name: अधिकार और कर्तव्य बताना
      shape:
        - E को V+ने का अधिकार है
        - S V+ने के लिए बाध्य है
      notes: formal-right-with(का_अधिकार_है) formal-duty-with(बाध्य_है) formal-duty-with(अनिवार्य_है)
    remote-condition:
      name: कम संभव स्थिति के लिए प्रावधान करना
      shape:
        - यदि S V , तो S V+एगा
        - M की स्थिति में S V+एगा
      notes: remote-condition-with(यदि) literary-form(यदि) subjunctive-for-unreal
  sentences:
    rights-and-duties.1:
      say: S किराएदार=tenant | M बगीचे=garden के=of इस्तेमाल=use का=of | C हकदार=entitled@formal-right-with(हकदार) | V [ है=be ] | L2 और=and | M2 उसकी=its>it देखभाल=maintain के_लिए=for | C2 बाध्य=obliged@formal-duty-with(बाध्य) | V2 है=be ।
      clauses: 2=main
      also: S M C V2 L2 M2 C2
    rights-and-duties.2:
      say: E सभी=all:सभी कर्मचारियों=employee के_लिए=for | S प्रयोगशाला=laboratory के=of कड़े=stringent सुरक्षा=safety नियमों=rule का=of पालन=adhere [ करना=do ] | C अनिवार्य=require@formal-duty-with(अनिवार्य_है) | V है=be ।
      also:
        - S E C V
        - प्रयोगशाला के सभी कर्मचारियों के लिए कड़े सुरक्षा नियमों का पालन करना अनिवार्य है।
      not: करना > करते / करें / कर @action-as-noun-with(करना)
    rights-and-duties.3:
      say: P अनुबंध=contract में=in | V निर्धारित=stipulate है=be | L2 कि=that-clause | E2 हमें=we+DATIVE | O2 हर=every बिल=invoice का=of भुगतान=payment>pay | T2 तीस=thirty दिनों=day के_भीतर=within | V2 करना=do होगा=must:होना@formal-duty-with(करना_होगा) ।
      clauses: 2=S
      also:
        - P V L2 (E2 O2 T2) V2
        - अनुबंध में निर्धारित है कि हमें हर बिल का तीस दिनों के भीतर भुगतान करना होगा।
        - अनुबंध में निर्धारित है कि हर बिल का हमें तीस दिनों के भीतर भुगतान करना होगा।
      not: हमें > हम / हमारा / हमसे @experiencer-case(DATIVE)
    rights-and-duties.4:
      say: M एकमात्र=sole लाभार्थी=beneficiary [ होने=be ] के_नाते=as:के_नाते | E आपको=you:आप+DATIVE | S विरासत=inheritance स्वीकार=accept या=or अस्वीकार=refuse:अस्वीकार_करना करने=do का=of अधिकार=right-entitlement@formal-right-with(का_अधिकार_है) | V है=be>have ।
      also:
        - (E M S / M S E) V
        - एकमात्र लाभार्थी होने के नाते आपको विरासत अस्वीकार या स्वीकार करने का अधिकार है।
      not: करने का > करना का @postposition-takes-case(का,OBLIQUE) / करने की @noun-gender(अधिकार,MASCULINE) / करने @word-needed(का)
    rights-and-duties.5:
      say: E हर=every प्रतिभागी=participant को=DATIVE | S गुमनामी=anonymity का=of अधिकार=right-entitlement@formal-right-with(का_अधिकार_है) | V है=be>have , | S2 जिसकी=RELATIVE रक्षा=protect [ करना=do ] | C2 शोधकर्ताओं=researcher का=of कर्तव्य=duty@formal-duty-with(कर्तव्य) | V2 है=be>have ।
      clauses: 2=in-S
      also: S E V , S2 C2 V2
    remote-condition.1:
      say: L2 यदि=if:यदि@remote-condition-with(यदि) | S2 कोई=any [ भी=EMPHASIS ] पक्ष=party-contract | O2 अपने=own>its अनुबंधित=contractual दायित्व=obligation निभाने=fulfill में=in | V2 विफल=fail-to रहे=remain+SUBJUNCTIVE , | L तो=then:तो | S समझौता=agreement | T तत्काल=immediately:तत्काल | V समाप्त=end-verb:समाप्त_होना हो=be जाएगा=FUTURE ।
      also:
        - ((L2 S2) O2 V2 , L (S T) V / S T V , L2 S2 O2 V2 L)
        - S T V , L2 S2 O2 V2 ~L
        - S2 O2 V2 , L (S T) V ~L2
      not: यदि > यद्यपि @word-for-this-sense(यदि,यद्यपि) / चाहिए / ताकि @remote-condition-with(यदि)
    remote-condition.2:
      say: L2 यदि=if:यदि@remote-condition-with(यदि) | S2 आप=you:आप | T2 समय_पर=on-time | O2 कर्ज़=loan | V2 चुकाने=repay में=in विफल=fail-to रहे=remain , | L तो=then:तो | S अतिरिक्त=additional ब्याज=interest-money | V लगेगा=accrue:लगना+FUTURE ।
      also:
        - ((L2 S2) (T2 O2) V2 , L S V / S V , L2 S2 T2 O2 V2 L)
        - S V , L2 S2 (T2 O2) V2 ~L
        - S2 (T2 O2) V2 , L S V ~L2
      not: चुकाने में > चुकाना में @postposition-takes-case(में,OBLIQUE) / चुकाने का / चुकाने @verb-takes-preposition(विफल_रहना,में)
    remote-condition.3:
      say: M विवाद=dispute की=of असंभावित=unlikely स्थिति=case@remote-condition-with(की_स्थिति_में) में=in | S [ एक=INDEFINITE ] स्वतंत्र=independent विशेषज्ञ=expert | V मध्यस्थता=mediate करेंगी=do+FUTURE ।
      also:
        - S M V
        - असंभावित विवाद की स्थिति में एक स्वतंत्र विशेषज्ञ मध्यस्थता करेंगी।
        - विवाद की असंभावित स्थिति में मध्यस्थता एक स्वतंत्र विशेषज्ञ करेंगी।
    remote-condition.4:
      say: L2 यदि=if:यदि@remote-condition-with(यदि) | M2 पेंटिंग=painting की=of प्रामाणिकता=authenticity पर=on>about | S2 [ कोई=any ] संदेह=doubt-noun | V2 [ पैदा=arise ] हो=be+SUBJUNCTIVE , | L तो=then:तो | S हम=we | O पूरी=whole कीमत=price | V लौटा=refund-verb देंगे=FUTURE ।
      also:
        - ((L2 M2) S2 V2 , L (S O) V / S O V , L2 M2 S2 V2 L)
        - L2 S2 M2 V2 , L S O V
        - S O V , L2 M2 S2 V2 ~L
        - M2 S2 V2 , L (S O) V ~L2
      not: हो > होता @word-for-this-sense(हो,होता) / होना / होने @subjunctive-for-unreal
    remote-condition.5:
      say: L2 यदि=if:यदि@remote-condition-with(यदि) | S2 खरीदार=buyer | P2 सौदे=sale:सौदा से=from | V2 पीछे_हटें=withdraw+SUBJUNCTIVE , | L तो=then:तो | S [ वे=they ] | O [ अपना=own>their ] बयाना=deposit | M हमेशा_के_लिए=irrevocably | V गँवा=forfeit देंगे=FUTURE ।
      also:
        - (L2 S2) P2 V2 , L S (O M) V
        - S2 P2 V2 , L S (O M) V ~L2
        - S2 (O M) V , L2 S P2 V2 ~L
        - S2 (O M) V , L2 S P2 V2 L
    story.1:
      say: O2 अपनी=own>his बिल्ली=cat | P2 मिया=mia के_पास=near>with | V2 छोड़ने=leave-behind+INFINITIVE | L2 से_पहले=before | S सिल्वा_जी=mr-silva ने=ERGATIVE | R उसे=she+DATIVE | O एक=INDEFINITE विस्तृत=detailed अनुबंध=contract | V थमाया=hand-verb ।
    story.2:
      say: S बिल्ली=cat | M सोफ़े=sofa की=of>to | C हकदार=entitled | V है=be | L2 और=and | S2 आप=you:आप | T2 पाँच=five बजे=oclock | M2 नाश्ता=breakfast परोसने=serve के_लिए=for | C2 बाध्य=obliged | V2 हैं=be ।
      clauses: 2=main
    story.3:
      say: L2 यदि=if:यदि | S2 आप=you:आप | V2 जागने=wake-up में=in विफल=fail-to रहीं=remain , | L तो=then:तो | S बिल्ली=cat | M बिना=without देरी=delay के=of | O अपनी=own>its शिकायत=grievance | V ज़ाहिर=express करेगी=do+FUTURE ।
    story.4:
      say: S मिया=mia ने=ERGATIVE | M पूरी_लगन_से=diligently | O नियमों=rule का=of | V पालन=obey किया=do , | L2 और=and | T2 पूरे=whole हफ़्ते=week | S2 वह=she | T2b एक_बार=once>never भी=even | C2 लेट=late | V2 नहीं=not हुई=be+PAST ।
      clauses: 2=main
    story.5:
      say: L2 जब=when-link | S2 सिल्वा_जी=mr-silva | V2 लौटे=return , | L तो=then:तो | S मिया=mia>her के=of हैरान=astonished ग्राहकों=client ने=ERGATIVE | R उनसे=he:वे+HONORIFIC | O अनुबंध=contract बढ़ाने=prolong की=of | V विनती=beg की=do ।
  questions:
    - अनुबंध के अनुसार मिया को क्या करना था? | पाँच बजे नाश्ता परोसना। | बगीचे में पानी देना। | हर शाम फ़ोन करना।
    - ग्राहक क्यों चाहते थे कि अनुबंध जारी रहे? | मिया आखिरकार समय की पाबंद हो गई थी। | मिया ने अपने दाम घटा दिए थे। | उन्हें बिल्ली के साथ खेलना पसंद था।

research:
  title: शोध
  patterns:
    to-what-extent:
      name: बताना कि कोई बात किस हद तक सच है
      shape:
        - S O किस हद तक V
        - S उसी हद तक C है , जिस हद तक … V
      notes: extent-with(किस_हद_तक) relative-correlative(जिस,उसी) postposition-takes-case(तक,OBLIQUE)
    denying-an-inference:
      name: जल्दबाज़ी के निष्कर्ष को खारिज करना
      shape:
        - … का मतलब यह नहीं कि S V
        - M से यह साबित नहीं होता कि S V
      notes: deny-inference-with(का_मतलब_यह_नहीं) that-clause-with(कि)
  sentences:
    to-what-extent.1:
      say: S [ यह=this ] अध्ययन=study-noun | V पड़ताल=examine करता=do है=AUXILIARY | L2 कि=that-clause | S2 नींद=sleep-noun की=of कमी=lack-noun | O2 संज्ञानात्मक=cognitive क्षमता=ability को=OBJECT | M2 किस=which हद=extent@extent-with(किस_हद_तक) तक=to:तक | V2 प्रभावित=affect करती=do है=AUXILIARY ।
      clauses: 2=O
      also:
        - S V L2 (S2 O2 M2) V2
        - अध्ययन यह पड़ताल करता है कि नींद की कमी संज्ञानात्मक क्षमता को किस हद तक प्रभावित करती है।
        - अध्ययन यह पड़ताल करता है कि नींद की कमी किस हद तक संज्ञानात्मक क्षमता को प्रभावित करती है।
      not: किस > क्या / कौन @postposition-takes-case(तक,OBLIQUE) / जिस @word-for-this-sense(किस,जिस)
    to-what-extent.2:
      say: S हम=we | T अभी_तक=yet | V नहीं=not जानते=know | L2 कि=that-clause | S2 शोर=noise:शोर | O2 व्हेलों=whale के=of आपसी=each-other:आपसी>between संवाद=communication में=in | M2 किस=which हद=extent@extent-with(किस_हद_तक) तक=to:तक | V2 बाधा_डालता=hinder है=AUXILIARY ।
      clauses: 2=O
      also:
        - (S T) V L2 (S2 O2 M2) V2
        - (S2 O2 M2) V2 , (S T) V ~L2
    to-what-extent.3:
      say: S [ कोई=any ] परिकल्पना=hypothesis | M उसी=same>only हद=extent@extent-with(उसी_हद_तक) तक=to:तक | C उपयोगी=useful | V है=be , | M2 जिस=RELATIVE>that-clause हद=extent तक=to:तक | O2 उसे=it | V2 परखा=test-verb जा=PASSIVE सके=can+SUBJUNCTIVE ।
      clauses: 2=in-M
      also:
        - (S M C V , O2 M2 V2 / M2 O2 V2 , (S M) C V)
        - M S C V , M2 O2 V2
      not: जिस > जो @postposition-takes-case(तक,OBLIQUE) / किस / कौन @relative-correlative(जिस,उसी)
    to-what-extent.4:
      say: E मुझे=i+DATIVE | V [ पूरा=whole ] अंदाज़ा=estimate:अंदाज़ा_होना>underestimate नहीं=not था=be+PAST | L2 कि=that-clause | S2 मेरे=my [ अपने=own ] पूर्वाग्रह=preconception | O2 नतीजों=result को=OBJECT | M2 किस=which हद=degree@extent-with(किस_हद_तक) तक=to:तक | V2 बिगाड़=skew सकते=can हैं=AUXILIARY ।
      clauses: 2=S
      also: E V L2 (S2 O2 M2) V2
    to-what-extent.5:
      say: S आपके=your:आपका पूर्वानुमानों=forecast की=of सटीकता=accuracy | O स्थानीय=local मौसम_संबंधी=meteorological आँकड़ों=data:आँकड़े पर=on | M किस=which हद=extent@extent-with(किस_हद_तक) तक=to:तक | V निर्भर=depend करती=do है=AUXILIARY ?
      also:
        - (S O M) V
        - आपके पूर्वानुमानों की सटीकता मौसम संबंधी स्थानीय आँकड़ों पर किस हद तक निर्भर करती है?
        - आपके पूर्वानुमानों की सटीकता किस हद तक मौसम संबंधी स्थानीय आँकड़ों पर निर्भर करती है?
      not: हद तक > हद को / हद ने / तक हद @fixed-expression(किस_हद_तक)
    denying-an-inference.1:
      say: S दो=two चीज़ों=thing के_बीच=between सहसंबंध=correlation का=of | V मतलब=mean@deny-inference-with(का_मतलब_यह_नहीं) यह=this नहीं=not [ है=be ] | L2 कि=that-clause | S2 एक=one [ चीज़=thing ] | C2 दूसरी=other का=of कारण=reason>cause | V2 है=be>cause ।
      clauses: 2=C
      also: दो चीज़ों के बीच सहसंबंध का यह मतलब नहीं है कि एक चीज़ दूसरी का कारण है।
      not: सहसंबंध का > सहसंबंध की @noun-gender(मतलब,MASCULINE) / सहसंबंध @word-needed(का) / सहसंबंध ने @possession-with(का)
    denying-an-inference.2:
      say: M सिर्फ़=only किसी=some:कोई प्रख्यात=eminent प्रोफ़ेसर=professor के=of समर्थन=support:समर्थन_करना से=because-of:से>because | S कोई=any सिद्धांत=theory | C सही=correct | V नहीं=not@deny-inference-with(सिर्फ़_…_से_…_नहीं) हो=become:होना>be जाता=AUXILIARY ।
      also:
        - S M C V
        - किसी प्रख्यात प्रोफ़ेसर के सिर्फ़ समर्थन से कोई सिद्धांत सही नहीं हो जाता।
        - किसी प्रख्यात प्रोफ़ेसर के समर्थन से कोई सिद्धांत सही नहीं हो जाता।
        - कोई सिद्धांत किसी प्रख्यात प्रोफ़ेसर के सिर्फ़ समर्थन से सही नहीं हो जाता।
    denying-an-inference.3:
      say: S बदलाव=change-noun | C [ लगभग=almost ] न_के_बराबर=imperceptible:न_के_बराबर | V है=be , | L2 लेकिन=but | S2 इसका=its:इसका | V2 मतलब=mean>follow-logically@deny-inference-with(इसका_मतलब_यह_नहीं) यह=this नहीं=not | L3 कि=that-clause | S3 हम=we | O3 इसे=it:यह | V3 नज़रअंदाज़=ignore कर=do सकते=can हैं=AUXILIARY ।
      clauses: 2=main 3=C2
      also:
        - S C V , L2 S2 V2 L3 O3 S3 V3
        - बदलाव लगभग न के बराबर है, लेकिन इसका यह मतलब नहीं कि हम इसे नज़रअंदाज़ कर सकते हैं।
      not: इसका > इसकी @noun-gender(मतलब,MASCULINE) / इसने / इस @form-needed(POSSESSIVE)
    denying-an-inference.4:
      say: M इन=this+PLURAL पुरावशेषों=artifact के=of यहाँ=here मिलने=find:मिलना से=from | S [ यह=this ] | V साबित=prove:साबित_होना@deny-inference-with(साबित_नहीं_होता) नहीं=not होता=be | L2 कि=that-clause | S2 ये=they:ये | P2 यहीं=here+EMPHASIS | V2 बने=make:बनना थे=PAST ।
      clauses: 2=in-S
      also:
        - यहाँ इन पुरावशेषों के मिलने से यह साबित नहीं होता कि ये यहीं बने थे।
        - इन पुरावशेषों के यहाँ मिलने से यह नहीं साबित होता कि ये यहीं बने थे।
        - S M V L2 S2 P2 V2
      not: होता > करता @transitive-pair(साबित_होना,साबित_करना) / होते / होती @verb-agrees
    denying-an-inference.5:
      say: M इतने=so-degree>such थोड़े=meager सबूतों=evidence से=from | S [ यह=this ] निष्कर्ष=conclude@deny-inference-with(निष्कर्ष_नहीं_निकाला_जा_सकता) | V नहीं=not निकाला=take-out>conclude जा=PASSIVE सकता=can | L2 कि=that-clause | S2 यह=this खाद्य_योजक=food-additive | C2 हानिरहित=harmless | V2 है=be ।
      clauses: 2=in-S
      also:
        - S M V L2 S2 C2 V2
        - इतने थोड़े सबूतों से यह निष्कर्ष निकाला नहीं जा सकता कि यह खाद्य योजक हानिरहित है।
    story.1:
      say: S नीना=nina | V माप=measure रही=PROGRESSIVE थी=PAST | L2 कि=that-clause | S2 रंग=color | O2 मधुमक्खियों=bee के=of व्यवहार=behavior को=OBJECT | M2 किस=which हद=extent तक=to:तक | V2 प्रभावित=influence-verb करता=do है=AUXILIARY ।
      clauses: 2=O
    story.2:
      say: S उसके=her नतीजे=result | C एकदम_स्पष्ट=unequivocal | V लगते=seem थे=PAST , | L2 क्योंकि=because | S2 लगभग=almost हर=every मधुमक्खी=bee | P2 सारा=sara की=of बाड़=fence के_पास=next-to वाले=ATTRIBUTIVE नीले=blue फूलों=flower की_ओर=toward | V2 उड़ती=fly थी=PAST ।
    story.3:
      say: M उनके=their>they वहाँ=there इकट्ठा=gather होने=be से=from | S यह=this>fact | V साबित=prove:साबित_होना नहीं=not होता=be | L2 कि=that-clause | E2 उन्हें=they+DATIVE | S2 नीला=blue रंग=color | V2 ज़्यादा=more पसंद=like:पसंद_होना>prefer है=be ।
      clauses: 2=in-S
    story.4:
      say: V पता_चला=turn-out | L2 कि=that-clause | S2 सारा=sara की=of छोटी-सी=small बेटी=daughter | M2 चोरी-छिपे=surreptitiously | R2 मधुमक्खियों=bee को=to | O2 चीनी=sugar का=of पानी=water | V2 परोस=serve रही=PROGRESSIVE थी=PAST ।
      clauses: 2=S
    story.5:
      say: S नीना=nina ने=ERGATIVE | O अपनी=own>her कार्यप्रणाली=methodology | V सुधारी=revise | L2 और=and | P2 प्रकाशित=publish लेख=article में=in | R2 अपनी=own>her सबसे=most छोटी=small>young सहकर्मी=colleague को=to | V2 धन्यवाद=thank दिया=give ।
      clauses: 2=main
  questions:
    - मधुमक्खियाँ बाड़ के पास क्यों इकट्ठा होती थीं? | एक बच्ची उन्हें चीनी का पानी देती थी। | उन्हें नीले फूल ज़्यादा पसंद थे। | वहाँ हवा नहीं चलती थी।
    - नीना ने अपने लेख में किसे धन्यवाद दिया? | सारा की बेटी को। | अपने प्रोफ़ेसर को। | सिल्वा जी को।

diplomacy:
  title: कूटनीति
  patterns:
    softened-disagreement:
      name: नरमी से असहमति जताना
      shape:
        - कहीं S V तो नहीं
        - हो सकता है S C हो , लेकिन …
      notes: soften-with(कहीं_…_तो_नहीं) soften-with(हो_सकता_है) subjunctive-for-unreal
    tactful-refusal:
      name: सलीके से मना करना
      shape:
        - … , लेकिन खेद है कि S V
        - S V+ने की स्थिति में नहीं है
      notes: tactful-refusal-with(खेद_है) tactful-refusal-with(स्थिति_में_नहीं)
  sentences:
    softened-disagreement.1:
      say: X गुस्ताखी_माफ़=with-all-due-respect , | S मैं=i | V सोच=wonder रही=PROGRESSIVE हूँ=AUXILIARY | L2 [ कि=that-clause ] | X2 कहीं=whether:कहीं@soften-with(कहीं_…_तो_नहीं) | S2 यह=this रणनीति=tactic | C2 कुछ=somewhat उल्टी=counterproductive | V2 तो=EMPHASIS नहीं=not पड़ेगी=turn-out:पड़ना+FUTURE>may+be ।
      clauses: 2=O
      also:
        - X , S V L2 S2 X2 C2 V2
        - गुस्ताखी माफ़, मैं सोच रही हूँ कि कहीं यह रणनीति उल्टी तो नहीं पड़ेगी।
      not: कहीं > कहाँ / जहाँ / अगर @fixed-pair(कहीं,तो_नहीं)
    softened-disagreement.2:
      say: S मैं=i | O तुम्हारी=your झुँझलाहट=frustration | V समझता=understand हूँ=AUXILIARY , | L2 लेकिन=but | E2 मुझे=i+DATIVE | V2 यकीन=certain:यकीन_होना@soften-with(यकीन_नहीं) नहीं=not [ है=be ] | L3 कि=that-clause | S3 उसने=he+ERGATIVE | O3 ऐसा=such>act | M3 दुर्भावना=malice से=because-of:से | V3 किया=do>act ।
      clauses: 2=main 3=S2
      also: (S O) V , L2 E2 V2 L3 (S3 O3 M3 / S3 M3 O3 / O3 S3 M3) V3
    softened-disagreement.3:
      say: V हो_सकता_है=may@soften-with(हो_सकता_है) | S2 तुम=you | C2 सही=right-person | V2 हो=be , | L3 लेकिन=but | X3 [ क्या=QUESTION ] | S3 [ थोड़ा=a-little>more ] नरम=conciliatory:नरम लहजा=tone | R3 हमारे=our>we | M3 ज़्यादा=more | V3 काम=use-benefit:काम>help नहीं=not आएगा=come+FUTURE ?
      clauses: 2=S 3=main
      also:
        - V S2 C2 V2 , L3 ((X3 S3) (R3 M3) V3 / S3 R3 M3 V3 X3)
        - हो सकता है तुम सही हो, लेकिन क्या थोड़ा ज़्यादा नरम लहजा हमारे काम नहीं आएगा?
        - हो सकता है तुम सही हो, लेकिन क्या ज़्यादा नरम लहजा हमारे काम नहीं आएगा?
      not: हो_सकता_है > हो_सकते_हो @word-never-changes(हो_सकता_है) / होना_सकता_है / होता_सकता_है @verb-form-before(सकना,STEM)
    softened-disagreement.4:
      say: S हम=we | O [ इस=this ] मामले=matter को=OBJECT | M थोड़ा=slightly@soften-with(थोड़ा) अलग_ढंग_से=differently | V देखते=see हैं=AUXILIARY , | L2 क्योंकि=because | S2 मुनाफ़ा=profitability [ ही=EMPHASIS ] | C2 हमारा=our एकमात्र=sole सरोकार=concern | V2 नहीं=not [ है=be ] ।
      also: ((S O) M V , L2 (S2 C2) V2 / L2 (S2 C2) V2 , S O M V)
    softened-disagreement.5:
      say: X शायद=perhaps@soften-with(शायद) | S मैं=i | C गलत=mistaken | V हूँ=be , | L2 लेकिन=but | S2 ये=this+PLURAL आँकड़े=figure-number | O2 आपके=your:आपका दावे=claim-noun की=of | V2 पुष्टि=substantiate करते=do नहीं=not लगते=seem ।
      clauses: 2=main
      also:
        - (X S) C V , L2 (S2 O2) V2
        - शायद मैं गलत हूँ, लेकिन ये आँकड़े आपके दावे की पुष्टि नहीं करते लगते।
      not: करते > करना / कर @verb-form-before(लगते,PARTICIPLE) / करता @verb-agrees
    tactful-refusal.1:
      say: S मैं=i | O आपके=your:आपका उदार=generous प्रस्ताव=proposition की=of | V कद्र=appreciate करती=do हूँ=AUXILIARY , | L2 लेकिन=but>although | V2 खेद=regret@tactful-refusal-with(खेद_है) है=be | L3 [ कि=that-clause ] | E3 मुझे=i+DATIVE | V3 मना=decline करना=do पड़ेगा=must:पड़ना ।
      clauses: 2=main 3=S2
      also: (S O) V , L2 (V2 L3 E3 / E3 V2 L3) V3
      not: मना करना > मना कर / मना करूँगी / मना करती @verb-form-before(पड़ना,INFINITIVE)
    tactful-refusal.2:
      say: E [ हमें=we+DATIVE ] | V खेद=regret है=be | L2 कि=that-clause | S2 हम=we | T2 इस=this साल=year | R2 आपके=your:आपका उत्सव=festival को=to | C2 अनुदान=subsidize देने=give की=of स्थिति=situation>able@tactful-refusal-with(स्थिति_में_नहीं) में=in | V2 नहीं=not [ हैं=be ] ।
      clauses: 2=S
      also: E V L2 (S2 T2 R2) C2 V2
      not: देने की > देना की @postposition-takes-case(की,OBLIQUE) / देने का / देने के @noun-gender(स्थिति,FEMININE)
    tactful-refusal.3:
      say: S मैं=i | M तुम्हारे=your भरोसे=trust-noun से=by | C अभिभूत=touched | V हूँ=be , | L2 लेकिन=but | C2 मध्यस्थ=intermediary | X2 नहीं=not | V2 बनना=become+INFINITIVE>act | V2b चाहूँगी=want+FUTURE>prefer@tactful-refusal-with(नहीं_…_चाहूँगी) ।
      clauses: 2=main
      also: ((S M) C V , L2 / M C V , L2 S) C2 (X2 V2) V2b
    tactful-refusal.4:
      say: S मैं=i | M खुशी_से=gladly | O संकलन=anthology का=of संपादन=edit | V करता=do+CONDITIONAL>edit , | L2 लेकिन=but | X2 दुर्भाग्य_से=unfortunately@tactful-refusal-with(दुर्भाग्य_से) | S2 मेरा=my शेड्यूल=schedule | C2 भरा=full [ हुआ=PARTICIPLE ] | V2 है=be ।
      clauses: 2=main
      also:
        - (S (M O) / O S M) V , L2 (X2 S2) C2 V2
        - मैं संकलन का खुशी से संपादन करता, लेकिन दुर्भाग्य से मेरा शेड्यूल भरा हुआ है।
      not: करता > किया / करना @unreal-result-with(करता) / करते @verb-agrees
    tactful-refusal.5:
      say: L2 हालाँकि=although | S2 हम=we | C2 भावी=future-adj सहयोग=collaboration के_खिलाफ़=against>averse | V2 नहीं=not हैं=be , | L फिर_भी=nevertheless>although | X दुर्भाग्य_से=unfortunately@tactful-refusal-with(दुर्भाग्य_से) | S [ हम=we ] | O ये=this+PLURAL शर्तें=terms | V स्वीकार=accept नहीं=not कर=do सकते=can ।
      also:
        - (L2 S2) C2 V2 , L (X S O) V
        - S2 C2 V2 , L (X S O) V ~L2
        - ((L2 S2) C2 V2 , (X S O) V / (X S2) O V , L2 S C2 V2) ~L
    story.1:
      say: S खुद=self को=OBJECT गिटार=guitar का=of उस्ताद=virtuoso समझने=consider-regard वाले=ATTRIBUTIVE उमर=omar ने=ERGATIVE | T हर=every शाम=evening | P टॉम=tom के=of रेस्टोरेंट=restaurant में=in | O बजाने=play-music की=of | V पेशकश=offer की=do ।
    story.2:
      say: S मैं=i | O तुम्हारी=your पेशकश=offer-noun की=of | V कद्र=value-verb करता=do हूँ=AUXILIARY , | L2 लेकिन=but>although | O2 तुम्हारे=your परिवार=family को=OBJECT | M2 तुम्हारी=your संगत=companionship से=from | V2 वंचित=deprive नहीं=not कर=do सकता=can ।
      clauses: 2=main
    story.3:
      say: S यह=this>that | C तुम्हारी=your>you मेहरबानी=thoughtful:मेहरबानी | V है=be , | L2 लेकिन=but | X2 शायद=perhaps | S2 तुम=you | O2 हमारे=our त्याग=sacrifice को=OBJECT | M2 थोड़ा=slightly | V2 ज़्यादा_आँक=overestimate रहे=PROGRESSIVE हो=AUXILIARY ।
      clauses: 2=main
    story.4:
      say: T आखिरकार=finally | S टॉम=tom ने=ERGATIVE | V कबूल=confess किया=do | L2 कि=that-clause | S2 उमर=omar के=of दर्द_भरे=melancholy गानों=song ने=ERGATIVE | T2 एक_बार=once | O2 दो=two ग्राहकों=customer को=OBJECT | V2 रुला=cry:रुलाना+CAUSATIVE दिया=PERFECTIVE था=PAST ।
      clauses: 2=O
    story.5:
      say: T अब=now | S उमर=omar | Tb सिर्फ़=only रेस्टोरेंट=restaurant बंद_होने_के_समय=closing-time | V बजाता=play-music है=AUXILIARY , | L2 और=and | S2 मेहमान=guest | T2 मिनटों=minute में=in>within | V2 तितर-बितर=disperse हो=be जाते=AUXILIARY हैं=AUXILIARY ।
      clauses: 2=main
  questions:
    - टॉम ने शुरू में मना क्यों किया? | उमर के गानों ने ग्राहकों को रुला दिया था। | उमर बहुत ज़्यादा पैसे माँग रहा था। | रेस्टोरेंट बहुत छोटा था।
    - अब उमर कब बजाता है? | रेस्टोरेंट बंद होने के समय। | दोपहर के खाने के समय। | सिर्फ़ जन्मदिनों पर।

literature:
  title: साहित्य
  patterns:
    setting-a-scene:
      name: दृश्य रचना
      shape:
        - P S V रहा था
        - P S V+आ था
      notes: place-first imperfective-for-ongoing lasting-state(बैठा_था)
    foreshadowing:
      name: आगे होने वाली बात का इशारा देना
      shape:
        - E को क्या पता था कि S V+एगा
        - S V+ने वाला था
      notes: foreshadow-with(क्या_पता_था) foreshadow-with(वाला_था) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: P चाँदनी=moonlight में=in | S झील=lake | V झिलमिला=shimmer रही=PROGRESSIVE@imperfective-for-ongoing थी=PAST | L2 और=and | P2 घाटी=valley में=in>through | P2b दूर=far>distant [ कहीं=some:कहीं ] | S2 घंटा=bell | V2 गूँज=echo-verb रहा=PROGRESSIVE था=PAST ।
      clauses: 2=main
      also:
        - (P S) V L2 (P2 P2b S2) V2
        - चाँदनी में झील झिलमिला रही थी और घाटी में कहीं दूर घंटा गूँज रहा था।
        - झील चाँदनी में झिलमिला रही थी और कहीं दूर घाटी में घंटा गूँज रहा था।
        - झील चाँदनी में झिलमिला रही थी और घाटी में कहीं दूर घंटा गूँज रहा था।
        - चाँदनी में झील झिलमिला रही थी और कहीं दूर घाटी में घंटा गूँज रहा था।
      not: रही थी > रहा था / रहे थे @noun-gender(झील,FEMININE) / थी @word-needed(रही)
    setting-a-scene.2:
      say: P बाग=orchard के=of छोर=end पर=at | S लकड़ी_की=wooden जर्जर=rickety सीढ़ी=staircase वाला=with:वाला [ एक=INDEFINITE ] सादा=austere घर=house | V [ खड़ा=stand@lasting-state(खड़ा_था) ] था=PAST ।
      also:
        - S P V
        - बाग के छोर पर जर्जर लकड़ी की सीढ़ी वाला एक सादा घर खड़ा था।
        - P V S
        - बाग के छोर पर एक लकड़ी की जर्जर सीढ़ी वाला सादा घर खड़ा था।
        - बाग के छोर पर एक जर्जर लकड़ी की सीढ़ी वाला सादा घर खड़ा था।
        - जर्जर लकड़ी की सीढ़ी वाला एक सादा घर बाग के छोर पर खड़ा था।
      not: वाला > वाली / वाले @word-agrees-with(वाला,घर) / साथ @modifier-linker(वाला)
    setting-a-scene.3:
      say: P बाहर=outside-adv | S आँधी=gale | V चल=blow रही=PROGRESSIVE@imperfective-for-ongoing थी=PAST , | L2 जबकि=whereas>while | P2 अंदर=inside-adv | S2 मुसाफ़िर=traveler | P2b [ एक=INDEFINITE ] टिमटिमाती=flicker मोमबत्ती=candle के_चारों_ओर=around | V2 सिमटे=huddle [ बैठे=sit ] थे=PAST ।
      also: (P S V , L2 (P2 (S2 P2b) / S2 P2 P2b) V2 / P2 S2 P2b V2 , L2 P S V)
    setting-a-scene.4:
      say: P सोए=sleep [ हुए=PARTICIPLE ] शहर=town से=from बहुत=very ऊपर=high-adv>high+over , | Pb लोहे=iron की=of नक्काशीदार=ornate बालकनी=balcony पर=on | S [ एक=INDEFINITE ] अकेला=solitary उल्लू=owl | V बैठा=perch@lasting-state(बैठा_था) था=PAST ।
      also:
        - (P S) Pb V
        - सोए हुए शहर से बहुत ऊपर, नक्काशीदार लोहे की बालकनी पर एक अकेला उल्लू बैठा था।
        - P Pb V S
        - S P Pb V
        - सोए हुए शहर से बहुत ऊपर, लोहे की एक नक्काशीदार बालकनी पर अकेला उल्लू बैठा था।
        - सोए हुए शहर से बहुत ऊपर, एक अकेला उल्लू नक्काशीदार लोहे की बालकनी पर बैठा था।
      not: बैठा > बैठ / बैठना @lasting-state(बैठा_था) / बैठी @noun-gender(उल्लू,MASCULINE)
    setting-a-scene.5:
      say: S ज्वार=tide | V उतर=ebb रहा=PROGRESSIVE@imperfective-for-ongoing था=PAST | L2 और=and | P2 सूने=empty:सूना बंदरगाह=harbor से=from | S2 नमक=salt की=of गंध=smell-noun | V2 आ=come>smell रही=PROGRESSIVE थी=PAST ।
      clauses: 2=main
      also: (S V L2 S2 P2 V2 / P2 S2 V2 L2 S V)
    foreshadowing.1:
      say: E उसे=she+DATIVE | X क्या=what>not@foreshadow-with(क्या_पता_था) | V पता=know:पता_होना था=be+PAST | L2 कि=that-clause | S2 यह=this मामूली_बात=trifle | O2 उसकी=her ज़िंदगी=life की=of दिशा=course-direction | V2 बदल=change देगी=FUTURE ।
      clauses: 2=S
      also: E X V L2 O2 S2 V2
      not: देगी > देगा @noun-gender(बात,FEMININE) / दी / देना @form-needed(FUTURE)
    foreshadowing.2:
      say: T बरसों=year:बरस बाद=later | S वह=he | O उसकी=her रहस्यमय=inscrutable मुस्कान=smile-noun [ को=OBJECT ] | V याद=remember करने=do | L2 और=and | T2 आखिरकार=finally | O2 उसका=its अर्थ=meaning | V2 समझने=understand वाला=about-to@foreshadow-with(वाला_था) था=PAST ।
      clauses: 2=main
      also: (T S) O V L2 (T2 O2) V2
      not: समझने > समझना @postposition-takes-case(वाला,OBLIQUE) / समझेगा / समझता @verb-form-before(वाला,INFINITIVE)
    foreshadowing.3:
      say: T तब=at-that-time | E हममें=we+among से=from किसी=anyone>nobody को=DATIVE | V अंदेशा=suspect:अंदेशा_होना@foreshadow-with(अंदेशा_नहीं_था) नहीं=not था=be+PAST | L2 कि=that-clause | S2 [ वह=that ] हल्की=gentle बारिश=rain | C2 सदी=century की=of [ सबसे=most बड़ी=big ] बाढ़=flood का=of संकेत=herald | V2 है=be>herald ।
      clauses: 2=S
      also: E T V L2 S2 C2 V2
    foreshadowing.4:
      say: T परिवारों=family के_बीच=between दरार=rift से_पहले=before | S ये=this+PLURAL>it | C उनके=their साथ=together की=of आखिरी=last गर्मियाँ=summer | V होने=be वाली=about-to@foreshadow-with(होने_वाली_थीं) थीं=PAST ।
      also:
        - S T C V
        - उनके परिवारों के बीच दरार से पहले ये साथ की आखिरी गर्मियाँ होने वाली थीं।
        - परिवारों के बीच दरार से पहले ये उनके साथ की आखिरी गर्मियाँ थीं।
        - ये उनके परिवारों के बीच दरार से पहले साथ की आखिरी गर्मियाँ होने वाली थीं।
      not: वाली थीं > वाला था / वाले थे @noun-gender(गर्मियाँ,FEMININE) / थीं @word-needed(वाली)
    foreshadowing.5:
      say: S समय=time | T आखिरकार=eventually | O मुझे=i | V सही_साबित=vindicate करने=do वाला=about-to@foreshadow-with(वाला_था) था=PAST , | L2 लेकिन=but | T2 उस=that शाम=evening | S2 मेरी=my चेतावनी=warning का=of उपहास=derision | V2 किया=do>receive गया=PASSIVE ।
      clauses: 2=main
      also: (S (T O) / T S O) V , L2 (T2 S2) V2
    story.1:
      say: P नदी=river पर=on>over | S कोहरा=fog | V छाया=lie:छाना था=PAST | L2 और=and | S2 एक=INDEFINITE उदास=forlorn आकृति=figure-person | M2 आखिरी=last बस=bus के=of इंतज़ार=wait में=in | V2 बैठी=sit थी=PAST ।
      clauses: 2=main
    story.2:
      say: S वह=it | C लियो=leo | V था=be+PAST , | S2 जो=RELATIVE | M2 उस=that उपन्यास=novel को_लेकर=about:को_लेकर | V2 कुढ़=brood रहा=PROGRESSIVE था=PAST , | O3 जिसे=RELATIVE | S3 नौ=nine प्रकाशक=publisher | V3 ठुकरा=reject चुके=already:चुकना थे=PAST ।
      clauses: 2=in-C 3=in-M2
    story.3:
      say: S उसने=he+ERGATIVE | O पांडुलिपि=manuscript | P बेंच=bench पर=on | V छोड़=leave-behind दी=PERFECTIVE ; | E2 उसे=he+DATIVE | X2 क्या=what>not | V2 पता=know:पता_होना था=be+PAST | L3 कि=that-clause | S3 वह=it | T3 एक=one हफ़्ते=week के_भीतर=within | V3 लौट=return आएगी=come+FUTURE ।
      clauses: 2=main 3=S2
    story.4:
      say: S वह=it | E बस=bus ड्राइवर=driver को=DATIVE | V मिली=find:मिलना ; | S2 उसने=he+ERGATIVE>driver | O2 उसे=it | T2 रातोंरात=overnight | V2 पढ़=read डाला=PERFECTIVE | L3 और=and | R3 अपनी=own>his संपादक=editor बेटी=daughter को=to | V3 थमा=hand-verb दिया=PERFECTIVE ।
      clauses: 2=main 3=main
    story.5:
      say: S वह=it | M एक=INDEFINITE अनुबंध=contract और=and ड्राइवर=driver की=of पर्ची=note के_साथ=with | V लौटी=return , | P2 जिसमें=RELATIVE+in | S2 अगले_भाग=sequel की=of माँग=demand | V2 थी=be+PAST>demand ।
      clauses: 2=in-M
  questions:
    - लियो ने अपनी पांडुलिपि कहाँ छोड़ी? | बेंच पर। | बस में। | लाइब्रेरी में।
    - संपादक कौन थी? | ड्राइवर की बेटी। | ड्राइवर की पत्नी। | मिया की एक दोस्त।

layers:
  title: परतें
  patterns:
    nested-clauses:
      name: एक बात के भीतर दूसरी बात रखना
      shape: S V कि जो S … V , वह … V
      notes: nested-clauses that-clause-with(कि) relative-correlative(जो,वह)
    the-aside:
      name: बीच में टिप्पणी जोड़ना
      shape: S , जैसा कि … V , … V
      notes: aside-after-phrase extra-information
      forms: कहना पड़ेगा, जैसा कि आपको याद होगा
  sentences:
    nested-clauses.1:
      say: E मुझे=i+DATIVE | V शक=suspect है=be | L2 कि=that-clause | S3 जिस=RELATIVE@nested-clauses आदमी=man ने=ERGATIVE | R3 हमें=we+DATIVE | O3 यह=this पुरानी=old>antique घड़ी=clock | V3 बेची=sell , | S2 उसने=he+ERGATIVE>man | O2 इसके=its:इसका इतिहास=origin:इतिहास की=of पूरी=whole कहानी=story | V2 गढ़ी=fabricate [ है=PERFECT ] ।
      clauses: 2=S 3=in-S2
      also:
        - E V L2 (S3 R3 O3) V3 , (S2 O2) V2
        - मुझे शक है कि जिस आदमी ने हमें यह पुरानी घड़ी बेची है, उसने इसके इतिहास की पूरी कहानी गढ़ी।
      not: जिस > जो @postposition-takes-case(ने,OBLIQUE) / किस @word-for-this-sense(जिस,किस) / जिन @relative-word-form
    nested-clauses.2:
      say: S क्यूरेटर=curator ने=ERGATIVE | V माना=admit | L2 कि=that-clause | S3 संग्रहालय=museum ने=ERGATIVE | O3 जो=RELATIVE@nested-clauses फूलदान=vase | V3 खरीदा=buy [ था=PAST ] , | S2 वह=it>vase | C2 नकल=copy-imitation | V2 था=be+PAST ।
      clauses: 2=O 3=in-S2
      also:
        - S V L2 O3 S3 V3 , S2 C2 V2
        - क्यूरेटर ने माना कि वह फूलदान, जो संग्रहालय ने खरीदा था, नकल था।
        - क्यूरेटर ने माना कि वह फूलदान नकल था, जो संग्रहालय ने खरीदा था।
        - क्यूरेटर ने माना कि जो संग्रहालय ने खरीदा था, वह फूलदान नकल था।
    nested-clauses.3:
      say: X [ क्या=QUESTION ] | E तुम्हें=you+DATIVE | V पता=know:पता_होना है=be | L2 [ कि=that-clause ] | S3 जिन=RELATIVE@nested-clauses ड्राइवरों=driver के=of ट्रक=truck | T3 कल=yesterday | V3 टकराए=collide थे=PAST , | S2 वे=they>driver | T2 अब_भी=still | P2 अस्पताल=hospital में=in | V2 हैं=be | X2 या_नहीं=whether ?
      clauses: 2=S 3=in-S2
      also: (X E V / E V X) L2 (S3 T3) V3 , (S2 T2) P2 V2 X2
      not: वे > उन / उन्हें / उन्होंने @subject-case(NOMINATIVE)
    nested-clauses.4:
      say: S मैं=i | C खुश=glad | V हूँ=be | L2 कि=that-clause | O3 जिस=RELATIVE@nested-clauses अध्याय=chapter को=OBJECT | S3 मेरी=my संपादक=editor ने=ERGATIVE | C3 गैरज़रूरी=superfluous | V3 समझा=consider-regard , | S2 वही=same>chapter | C2 पाठकों=reader का=of पसंदीदा=favorite | V2 बना=become ।
      clauses: 2=O 3=in-S2
      also:
        - S C V L2 S3 O3 C3 V3 , S2 C2 V2
        - मैं खुश हूँ कि जिस को मेरी संपादक ने गैरज़रूरी समझा, वही अध्याय पाठकों का पसंदीदा बना।
    nested-clauses.5:
      say: S डॉक्टर=doctor | V आगाह=warn करते=do हैं=AUXILIARY | L2 कि=that-clause | S3 जो=RELATIVE@nested-clauses [ लोग=people ] | M3 बहुत=very>too कम=little-amount | V3 सोते=sleep हैं=AUXILIARY , | E2 उन्हें=they+DATIVE>people | S2 संक्रमण=infection का=of खतरा=risk:खतरा>prone | C2 ज़्यादा=more | V2 [ होता=be ] है=AUXILIARY ।
      clauses: 2=O 3=in-E2
      also:
        - डॉक्टर आगाह करते हैं कि जो लोग बहुत कम सोते हैं, उन्हें संक्रमण का ज़्यादा खतरा होता है।
        - डॉक्टर आगाह करते हैं कि वे लोग, जो बहुत कम सोते हैं, उन्हें संक्रमण का खतरा ज़्यादा होता है।
        - S V L2 (E2 S2) C2 V2 , S3 M3 V3
      not: उन्हें > वे / उन्होंने @experiencer-case(DATIVE) / जिन्हें @relative-correlative(जो,उन्हें)
    the-aside.1:
      say: S फ़ैसला=decision , | X@aside-after-phrase कहना=say@extra-information पड़ेगा=must:पड़ना , | M बहुत=very>too जल्दबाज़ी_में=quickly:जल्दबाज़ी_में और=and बिना=without [ किसी=any ] सलाह-मशविरे=consultation के=of | V लिया=take>make गया=PASSIVE ।
      also:
        - (X , S M V / S M V , X)
        - फ़ैसला, कहना पड़ेगा, बहुत जल्दबाज़ी में और किसी सलाह-मशविरे के बिना लिया गया।
        - कहना पड़ेगा, फ़ैसला बहुत जल्दबाज़ी में और किसी सलाह-मशविरे के बिना लिया गया।
        - फ़ैसला, कहना पड़ेगा, बिना किसी सलाह-मशविरे के और बहुत जल्दबाज़ी में लिया गया।
        - कहना पड़ेगा, फ़ैसला बिना किसी सलाह-मशविरे के और बहुत जल्दबाज़ी में लिया गया।
      not: कहना > कहा / कह / कहता @verb-form-before(पड़ना,INFINITIVE)
    the-aside.2:
      say: S मेरा=my बड़ा_भाई=older-brother , | E2 जिसे=RELATIVE+DATIVE@extra-information | X2 वैसे=incidentally | O2 लंबे=long भाषणों=speech से=from | V2 नफ़रत=abhor:नफ़रत_होना है=be , | T लगभग=almost दो=two घंटे=hour | V बोला=speak ।
      clauses: 2=in-S
      also: (S , (X2 E2 O2 / E2 O2 X2) V2 , T V / S T V , E2 X2 O2 V2)
      not: जिसे > जो / जिसने @experiencer-case(DATIVE) / किसे @word-for-this-sense(जिसे,किसे)
    the-aside.3:
      say: S पहाड़ी=mountain सड़क=road , | L2 जैसा=as@extra-information [ कि=LINKER ] | E2 आपको=you:आप+DATIVE | X2 शायद=probably | V2 याद=remember:याद_होना होगा=be+PRESUMPTIVE , | T सर्दियों=winter में=in | M खतरनाक=treacherous होने=be के_लिए=for | C बदनाम=notoriously:बदनाम | V है=be ।
      also:
        - (S , L2 X2 E2 V2 , T M C V / L2 (E2 X2) V2 , (S T) M C V / S T M C V , L2 (E2 X2) V2)
        - T S , L2 E2 X2 V2 , M C V
      not: जैसा > कैसा / ऐसा / जितना @fixed-expression(जैसा_कि)
    the-aside.4:
      say: S अपनी=own>her माँ=mother से=with:से उसकी=her समानता=resemblance , | L2@linker-first और=and@extra-information | S2 मैं=i | V2 बढ़ा-चढ़ाकर=exaggerate नहीं=not कह=say रहा=PROGRESSIVE , | C सचमुच=really हैरतअंगेज़=uncanny | V है=be ।
      clauses: 2=main
      also:
        - S C V , L2 S2 V2
        - उसकी अपनी माँ से समानता, और मैं बढ़ा-चढ़ाकर नहीं कह रहा, सचमुच हैरतअंगेज़ है।
        - उसकी अपनी माँ से समानता सचमुच हैरतअंगेज़ है, और मैं बढ़ा-चढ़ाकर नहीं कह रहा।
    the-aside.5:
      say: S हमारा=our तरीका=method , | L2 अगर=if@extra-information | O2 उसे=it | C2 तरीका=method | V2 कहा=call-name जा=PASSIVE सके=can+SUBJUNCTIVE , | T शुरू_में=at-first | C काफ़ी=rather बेतरतीब=haphazard | V था=be+PAST ।
      also:
        - (T S , (L2 O2) C2 V2 , C V / (S T) C V , L2 O2 C2 V2 / S , O2 L2 C2 V2 , T C V / L2 O2 C2 V2 , (S T) C V)
        - S T , L2 O2 C2 V2 , C V
    story.1:
      say: E लियो=leo को=DATIVE | V डर=fear>fear-verb था=be+PAST | L2 कि=that-clause | M3 जिन=RELATIVE दोस्तों=friend से=from | S3 उसके=his किरदार=character-story | V3 प्रेरित=inspire:प्रेरित_करना थे=be+PAST , | S2 वे=they>friend | O2 अपने=own>their चित्रण=portrait का=of | V2 बुरा_मानेंगे=resent+FUTURE ।
      clauses: 2=S 3=in-S2
    story.2:
      say: P उपन्यास=novel में=in , | X@aside-after-phrase मानना=admit पड़ेगा=must:पड़ना , | O उनकी=their हर=every>all सनक=idiosyncrasy का=of | M विस्तार_से=in-detail | V वर्णन=describe था=be+PAST ।
    story.3:
      say: L2 जब=when-link | S2 नोवाक_मैडम=ms-novak ने=ERGATIVE , | S3 जो=RELATIVE | C3 उसकी=his घमंडी=haughty रानी=queen की=of प्रेरणा=model-original | V3 थीं=be+PAST , | O2 उसे=he | M2 मिलने=meet>see | V2 बुलाया=invite>ask-request , | L तो=then:तो | S उसकी=his घबराहट=consternation | V बढ़=grow गई=PERFECTIVE ।
      clauses: 3=in-S2
    story.4:
      say: E मुझे=i+DATIVE | V लगता=seem>think है=AUXILIARY | L2 कि=that-clause | S2 रानी=queen , | O3 जिसे=RELATIVE | S3 सब=everyone | C3 टेढ़ी=difficult:टेढ़ा | V3 कहते=call-name हैं=AUXILIARY , | C2 आपका=your:आपका एकमात्र=sole समझदार=sensible किरदार=character-story | V2 है=be ।
      clauses: 2=S 3=in-S2
    story.5:
      say: T फिर=then , | M शिकायत=reproach का=of एक=one शब्द=word कहे=say बिना=without , | S उन्होंने=she:वे+HONORIFIC | R उसे=he+DATIVE | O वर्तनी=spelling की=of चालीस=forty गलतियों=mistake की=of सूची=list | V थमा=hand-verb दी=PERFECTIVE ।
  questions:
    - रानी के बारे में नोवाक मैडम की क्या राय थी? | वह समझदार थी। | वह क्रूर थी। | वह उबाऊ थी।
    - उन्होंने लियो को क्या दिया? | गलतियों की सूची। | अपने वकील की चिट्ठी। | दस्तखत के लिए एक किताब।

near-misses:
  title: बाल-बाल
  patterns:
    deciding-factor:
      name: बताना कि सारा फ़र्क किससे पड़ा
      shape:
        - S न होता , तो S V+ता
        - M के बिना S V+ता
      notes: were-it-not-with(न_होता) unreal-result-with(हो_गया_होता)
    on-the-verge:
      name: किसी बात का होने के बहुत करीब होना
      shape:
        - S V+ने के कगार पर है
        - S V+ने ही वाला था कि S V
      notes: on-the-verge-with(के_कगार_पर) on-the-verge-with(ही_वाला)
  sentences:
    deciding-factor.1:
      say: L2 अगर=if | S2 सालाना=annual अनुदान=subsidy | V2 न=not:न होता=be+CONDITIONAL@were-it-not-with(न_होता) , | L तो=then:तो | S थिएटर=theater | T कब_का=long-ago | V बंद=close:बंद_होना हो=be गया=PERFECTIVE होता=CONDITIONAL ।
      also:
        - ((L2 S2) V2 , L (S T) V / S T V , L2 S2 V2 L)
        - थिएटर कब का बंद हो गया होता, अगर सालाना अनुदान न होता।
        - (S2 V2 , L (S T) V / S T V , S2 V2 L) ~L2
      not: न होता > न है / न होगा @were-it-not-with(न_होता) / मत होता @word-for-this-sense(न,मत)
    deciding-factor.2:
      say: S2 आपकी=your:आपका समझदारी_भरी=wise:समझदारी_भरा सलाह=counsel | V2 न=not:न होती=be+CONDITIONAL@were-it-not-with(न_होती) , | L तो=then:तो | S मैं=i | O उस=that अनुबंध=contract पर=on | V दस्तखत=sign कर=do देती=CONDITIONAL ।
      also:
        - (S2 V2 , L O S V / S O V , S2 V2 L)
        - आपकी समझदारी भरी सलाह न होती, तो उस अनुबंध पर दस्तखत मैं कर देती।
      not: देती > दूँगी / दूँ / दिया @unreal-result-with(कर_देती)
    deciding-factor.3:
      say: S2 रोज़=daily:रोज़ बर्तन=dishes धोने=wash का=of झंझट=drudgery | V2 न=not:न होता=be+CONDITIONAL@were-it-not-with(न_होता) , | L तो=then:तो | S मेरी=my नौकरी=job | C एकदम_सही=perfect | V होती=be+CONDITIONAL ।
      also:
        - S C V , S2 V2 L
        - बर्तन रोज़ धोने का झंझट न होता, तो मेरी नौकरी एकदम सही होती।
    deciding-factor.4:
      say: M अपनी=own>our गोलकीपर=goalkeeper की=of गज़ब_की=remarkable:गज़ब_का फुर्ती=agility के_बिना=without@were-it-not-with(के_बिना) | S हम=we | O फ़ाइनल=final-match | V हार=lose-game जातीं=CONDITIONAL ।
      also:
        - (S M O / M O S) V
        - S O V , M
      not: फुर्ती के_बिना > फुर्ती की_बिना / फुर्ती का_बिना @word-never-changes(के_बिना) / फुर्ती लेकिन @were-it-not-with(के_बिना)
    deciding-factor.5:
      say: S2 उसका=his संकोच=timidity | V2 आड़े=hinder:आड़े_आना न=not:न आता=come+CONDITIONAL>be@were-it-not-with(आड़े_न_आता) , | L तो=then:तो>if | S सब=everyone | M उसकी=his संगीत=music प्रतिभा=aptitude के_बारे_में=about | V जानते=know+CONDITIONAL ।
      also: (S2 V2 , L M S V / S M V , S2 V2 L)
    on-the-verge.1:
      say: S कंपनी=company | C डूबने=sink-verb>collapse-noun के=of कगार=verge@on-the-verge-with(के_कगार_पर) पर=on | V थी=be+PAST , | L2 जब=when-link | S2 एक=INDEFINITE दानवीर=philanthropist ने=ERGATIVE | O2 उसके=its कर्ज़=debt | V2 चुका=pay:चुकाना दिए=PERFECTIVE ।
      also: ((L2 S) C V , S2 O2 V2 / L2 S2 O2 V2 , S C V / S C V , L2 O2 S2 V2)
      not: डूबने > डूबना @postposition-takes-case(की,OBLIQUE) / डूबती / डूबा @verb-form-before(के_कगार_पर,INFINITIVE)
    on-the-verge.2:
      say: S ये=this+PLURAL नदियाँ=river | T कभी=formerly | M उन=that+PLURAL मछलियों=fish से=with:से | V भरी_रहती=teem थीं=PAST , | S2 जो=RELATIVE | T2 अब=now | C2 विलुप्ति=extinction के=of कगार=verge@on-the-verge-with(के_कगार_पर) पर=on | V2 हैं=be ।
      clauses: 2=in-M
      also: (T S M V , S2 T2 C2 V2 / S2 T2 C2 V2 , (S T M) V / S M T V , S2 T2 C2 V2)
    on-the-verge.3:
      say: S मैं=i | O अपने=own>my सहायक=assistant को=OBJECT | V डाँटने=rebuke [ ही=EMPHASIS ] वाली=about-to>verge@on-the-verge-with(ही_वाली) थी=be+PAST | L2 कि=when-link:कि | E2 मुझे=i+DATIVE | S2 अपनी=own गलती=mistake | V2 नज़र_आई=notice:नज़र_आना ।
      also:
        - O S V L2 E2 S2 V2
        - मैं अपने सहायक को डाँटने वाली ही थी कि मुझे अपनी गलती नज़र आई।
        - मैं अपने सहायक को डाँटने वाली थी कि मुझे अपनी ही गलती नज़र आई।
      not: डाँटने > डाँटना @postposition-takes-case(वाली,OBLIQUE) / डाँटती / डाँटूँगी @verb-form-before(वाली,INFINITIVE)
    on-the-verge.4:
      say: T बरसों=year:बरस की=of अटकलों=conjecture के_बाद=after | S वैज्ञानिक=scientist | O रहस्य=mystery [ को=OBJECT ] | C सुलझाने=unravel के=of कगार=verge@on-the-verge-with(के_कगार_पर) पर=on | V हैं=be ।
      also: S T O C V
      not: कगार पर > कगार को / कगार से / पर कगार @fixed-expression(के_कगार_पर)
    on-the-verge.5:
      say: S वह=she | M खबर=news से=by | C इतनी=so-degree गदगद=elated | V थी=be+PAST | L2 कि=that-clause | X2 [ बस=simply ] | V2 रोने=cry>tear [ ही=EMPHASIS ] वाली=about-to>verge@on-the-verge-with(ही_वाली) थी=be+PAST ।
      also:
        - (M S C V L2 X2 V2 / M C V L2 S X2 V2)
        - वह खबर से इतनी गदगद थी कि बस रोने वाली ही थी।
        - खबर से वह इतनी गदगद थी कि बस रोने वाली ही थी।
    story.1:
      say: S टॉम=tom | V सोने=sleep>fall-asleep ही=EMPHASIS वाला=about-to>verge था=be+PAST | L2 कि=when-link:कि | S2 उसका=his कुत्ता=dog | M2 पागलों_की_तरह=hysterically | V2 भौंकने=bark लगा=begin:लगना ।
    story.2:
      say: O2 उसे=it>animal | V2 शांत=calm-verb न=not:न>unable कर=do पाने=manage:पाना पर=on | S टॉम=tom>he | M बेमन_से=reluctantly | P उसके=its>it पीछे-पीछे=behind>follow | Pb रेस्टोरेंट=restaurant तक=to:तक | V गया=go>follow ।
    story.3:
      say: P रसोई=kitchen में=in | S गरम=hot चूल्हे=stove पर=on पड़ा=lie एक=INDEFINITE झुलसा_हुआ=singe:झुलसना तौलिया=towel | V आग_पकड़ने=catch-fire ही=EMPHASIS वाला=about-to था=be+PAST ।
    story.4:
      say: S2 उसका=his बहादुर=heroic कुत्ता=dog | V2 न=not:न होता=be+CONDITIONAL , | L तो=then:तो | S टॉम=tom | O सब_कुछ=everything | V खो=lose देता=CONDITIONAL ।
    story.5:
      say: L मगर=however | S हीरो=hero-brave तो=EMPHASIS | O2 चूल्हे=stove को=OBJECT | V2 नज़रअंदाज़=ignore करके=do+CONVERB | M हसरत_से=wistfully | O फ़्रिज=refrigerator को=OBJECT | V निहार=gaze रहा=PROGRESSIVE था=PAST ।
  questions:
    - किस चीज़ में आग लगने वाली थी? | तौलिए में। | पर्दे में। | मेन्यू में।
    - कुत्ते की असली दिलचस्पी किसमें थी? | फ़्रिज में। | धुएँ में। | बाहर बैठी बिल्ली में।

economy:
  title: शब्दों की किफ़ायत
  patterns:
    leaving-out-repeats:
      name: दोहराव को छोड़ देना
      shape: S P O V , और S P
      notes: repeat-left-out parallel-halves stand-in-word(ऐसा)
    former-and-latter:
      name: पहले कही बातों का क्रम से ज़िक्र करना
      shape:
        - पहला … , दूसरा …
        - S क्रमशः O और O V
      notes: former-latter-with(पहला,दूसरा) respectively-with(क्रमशः)
  sentences:
    leaving-out-repeats.1:
      say: S कुछ=some लोग=people | P मनमौजीपन=spontaneity में=in | O खुशी=happiness | V पाते=find हैं=AUXILIARY , | L2 और=and@repeat-left-out | S2 दूसरे=other | P2 सोच-समझकर=carefully:सोच-समझकर बनाई=make>plan-verb दिनचर्या=routine में=in ।
      clauses: 2=main
      also:
        - (S O P V , L2 S2 P2 / S P L2 S2 P2 O V)
        - S O P L2 S2 P2 V
        - S (P O) V , S2 P2 ~L2
      not: दिनचर्या में > दिनचर्या @word-needed(में) / दिनचर्या ने / दिनचर्या का @parallel-halves
    leaving-out-repeats.2:
      say: E मेरी=my छोटी_बहन=younger-sister में=in | S विज्ञान=science का=of हुनर=knack | V है=be>have , | L2 और=and | E2 मुझमें=i+in | S2 खाना_बनाने=cooking का=of@repeat-left-out ।
      clauses: 2=main
      also:
        - E S , L2 E2 S2 V
        - मेरी छोटी बहन में विज्ञान का और मुझमें खाना बनाने का हुनर है।
        - मुझमें खाना बनाने का हुनर है, और मेरी छोटी बहन में विज्ञान का।
      not: मुझमें > मैं / मैंने / मुझसे @parallel-halves
    leaving-out-repeats.3:
      say: S पहले=first समीक्षक=critic ने=ERGATIVE | O उपन्यास=novel को=OBJECT | C काव्यात्मक=lyrical | V कहा=call-name , | S2 दूसरे=second ने=ERGATIVE@repeat-left-out | C2 भावुक=sentimental:भावुक | L3 और=and | S3 तीसरे=third ने=ERGATIVE | C3 उबाऊ=tedious ।
      clauses: 2=main 3=main
      also:
        - (O S C V , S2 C2 L3 S3 C3 / (S O) C , S2 C2 L3 S3 C3 V)
        - S O C V , S2 C2 , S3 C3 ~L3
      not: दूसरे ने > दूसरा @ergative-doer / दूसरा ने @postposition-takes-case(ने,OBLIQUE) / ने दूसरे @word-after-noun(ने)
    leaving-out-repeats.4:
      say: S हमने=we+ERGATIVE | R प्रेज़ेंटेशन=presentation के_लिए=for>to | O दो=two घंटे=hour | V रखे=keep>allot | L2 और=and@repeat-left-out | R2 सवालों=question के_लिए=for>to | O2 सिर्फ़=only दस=ten मिनट=minute ।
      clauses: 2=main
      also: ((S R O / R S O / S O R) V L2 (R2 O2) / S (R O) L2 (R2 O2) V)
    leaving-out-repeats.5:
      say: S वह=she | M मीटिंग=meeting से=from बचने=avoid के_लिए=for>so-that | O बीमारी=illness का=of | V बहाना=feign बना=make सकती=can थी=PAST , | L2 लेकिन=but | S2 [ उसने=she+ERGATIVE ] | O2 [ ऐसा=such@stand-in-word(ऐसा) ] | V2 नहीं=not किया=do>choose ।
      clauses: 2=main
      also:
        - (S M) O V , L2 (S2 O2) V2
        - वह मीटिंग से बचने के लिए बीमारी का बहाना बना सकती थी, लेकिन उसने ऐसा किया नहीं।
    former-and-latter.1:
      say: E मेरे=my>i पास=near | S एक=INDEFINITE बिल्ली=cat और=and एक=INDEFINITE कुत्ता=dog | V है=be>have , | S2 पहली=former-first@former-latter-with(पहली,दूसरा) | C2 आलसी=lazy | L3 और=and | S3 दूसरा=latter | C3 फुर्तीला=energetic ।
      clauses: 2=main 3=main
      not: दूसरा > दूसरी / दूसरे @word-agrees-with(दूसरा,कुत्ता) / दो @former-latter-with(पहली,दूसरा)
    former-and-latter.2:
      say: P मुख्य=main भवन=building:भवन और=and उपभवन=annex में=in | M क्रमशः=respectively@respectively-with(क्रमशः) | S बीस=twenty और=and बारह=twelve कमरे=room | V हैं=be>have ।
      also:
        - उपभवन और मुख्य भवन में क्रमशः बारह और बीस कमरे हैं।
        - M P S V
      not: क्रमशः > क्रम / क्रम को / क्रम का @respectively-with(क्रमशः)
    former-and-latter.3:
      say: L2 अगर=if | E2 [ मुझे=i+DATIVE ] | M2 चापलूसी=flattery और=and बेबाक=candid आलोचना=criticism के_बीच=between | V2 चुनना=choose पड़े=must:पड़ना , | L तो=then:तो | S मैं=i | O दूसरी=latter@former-latter-with(पहली,दूसरी) [ को=OBJECT ] | V चुनूँगी=choose+FUTURE>prefer ।
      also:
        - ((L2 E2 M2) V2 , L S O V / S O V , L2 E2 M2 V2 L)
        - (E2 M2) V2 , L S O V ~L2
        - S O V , L2 E2 M2 V2 ~L
    former-and-latter.4:
      say: S उनका=their बेटा=son और=and बेटी=daughter | M क्रमशः=respectively@respectively-with(क्रमशः) | O प्राणिविज्ञान=zoology और=and मानवशास्त्र=anthropology | V पढ़=study रहे=PROGRESSIVE हैं=AUXILIARY ।
      not: रहे हैं > रहा है / रहा हैं / रहे है @verb-agrees
    former-and-latter.5:
      say: S हमने=we+ERGATIVE | O लकड़ी=wood और=and स्टील=steel [ दोनों=both ] पर=on | V विचार=consider किया=do , | L2 लेकिन=but | S2 [ सिर्फ़=only ] दूसरा=latter@former-latter-with(पहला,दूसरा) ही=EMPHASIS | C2 पर्याप्त=sufficiently टिकाऊ=durable | V2 था=be+PAST ।
      clauses: 2=main
      also:
        - O S V , L2 S2 C2 V2
        - हमने लकड़ी और स्टील दोनों पर विचार किया, लेकिन सिर्फ़ दूसरा पर्याप्त टिकाऊ था।
        - S O V , L2 C2 S2 V2
        - लकड़ी और स्टील दोनों पर हमने विचार किया, लेकिन सिर्फ़ दूसरा पर्याप्त टिकाऊ था।
    story.1:
      say: S टॉम=tom और=and उमर=omar ने=ERGATIVE | P सूप=soup प्रतियोगिता=contest में=in | V हिस्सा=take-part लिया=take , | S2 पहले=former-first ने=ERGATIVE | M2@manner-after-subject आत्मविश्वास_से=confidently | L3 और=and | S3 दूसरे=latter ने=ERGATIVE | M3@manner-after-subject गलती_से=by-mistake ।
      clauses: 2=main 3=main
    story.2:
      say: S टॉम=tom | O दुर्लभ=rare मसालों=spice का=of ज़बरदस्त=formidable संग्रह=collection | V लाया=bring , | L2 और=and | S2 उमर=omar | O2 बस=only:बस>sole एक=one प्याज़=onion ।
      clauses: 2=main
    story.3:
      say: S सब=everyone | C हैरान=astonished>amazement | V रह=remain गए=PERFECTIVE , | L2 जब=when-link | S2 रसोइया=cook-noun और=and शिक्षक=teacher | M2 क्रमशः=respectively | C2 दूसरे=second और=and पहले=first | V2 स्थान_पर_रहे=finish-rank ।
    story.4:
      say: S उमर=omar | M यह=this जानकर=know+CONVERB>discover | C हक्का-बक्का=aghast | V रह=remain>be गया=PERFECTIVE | L2 कि=that-clause | S2 वह=he | R2 निर्णायकों=judge-contest के_पास=near>to | O2 टॉम=tom का=of अतिरिक्त=spare पतीला=pot | V2 ले_गया=take-somewhere>carry था=PAST ।
      clauses: 2=O
    story.5:
      say: M खुद=self से=from>to हारने=lose-game पर=on | S टॉम=tom ने=ERGATIVE | O दरियादिली=magnanimous:दरियादिली | V दिखाई=show>be , | L2 इसलिए=so | O2 पदक=medal | S2 उसने=he+ERGATIVE | V2 रखा=keep | L3 और=and | O3@emphasis-first फूल=flower | S3@focus-last उमर=omar ने=ERGATIVE ।
      clauses: 2=main 3=main
  questions:
    - उमर क्यों जीता? | उसने गलती से टॉम का सूप परोस दिया। | उसने दुर्लभ मसाले डाले। | निर्णायकों को प्याज़ बहुत पसंद था।
    - उमर ने अपने पास क्या रखा? | फूल। | पदक। | पतीला।

the-last-word:
  title: आखिरी बात
  patterns:
    conceding-then-returning:
      name: एक बात मानकर अपनी बात पर लौटना
      shape:
        - माना कि S V , लेकिन S V
        - S भले ही C हो , लेकिन S V
      notes: concede-return-with(माना_कि,लेकिन) verb-form-after(भले_ही,SUBJUNCTIVE)
    all-the-more:
      name: ऐसा कारण देना जो बात का वज़न बढ़ा दे
      shape: S इसलिए और भी C है , क्योंकि S V
      notes: all-the-more-with(और_भी) fixed-pair(इसलिए,क्योंकि)
  sentences:
    conceding-then-returning.1:
      say: X माना=admittedly@concede-return-with(माना_कि,लेकिन) [ कि=that-clause ] | S तरीका=method | C पुराना=outmoded | V है=be , | L2 लेकिन=but | S2 [ यह=it:यह ] | T2 अब_भी=still | M2 किसी=any [ भी=EMPHASIS ] दूसरे=other [ तरीके=method ] से=than बेहतर=well:बेहतर | V2 काम=work-function करता=do है=AUXILIARY ।
      clauses: 2=main
      also: (X S C V , L2 T2 S2 M2 V2 / X S2 S C V , L2 T2 M2 V2)
      not: लेकिन > इसलिए / बल्कि / ताकि @concede-return-with(माना_कि,लेकिन)
    conceding-then-returning.2:
      say: S [ यह=this ] | C सच=true@concede-return-with(यह_सच_है,फिर_भी) | V है=be | L2 [ कि=that-clause ] | S2 कई=several>many काम=task | V2 स्वचालित=automate किए=do जा=PASSIVE सकते=can हैं=AUXILIARY , | L3 फिर_भी=nevertheless>but | S3 मानवीय=human विवेक=judgment | C3 सर्वोपरि=paramount | V3 है=be>remain ।
      clauses: 2=in-S 3=main
      also: (S C) V L2 S2 V2 , (L3 S3) C3 V3
    conceding-then-returning.3:
      say: S2 वह=he | L2 भले_ही=even-if>may@concede-return-with(भले_ही,लेकिन) | C2 एकांतप्रिय=recluse | V2 हो=be+SUBJUNCTIVE , | L लेकिन=but | S उसने=he+ERGATIVE | O किसी=any पड़ोसी=neighbor की=of मदद=help से=from | T कभी=ever>never | V इनकार=refuse नहीं=not किया=do ।
      also:
        - (S2 L2 C2 / L2 S2 C2 / S2 C2 L2) V2 , L (S O T) V
        - वह भले ही एकांतप्रिय हो, लेकिन उसने किसी पड़ोसी की मदद से इनकार कभी नहीं किया।
        - (S2 L2) C2 V2 , S (O T) V ~L
      not: हो > होना / होने @verb-form-after(भले_ही,SUBJUNCTIVE) / हूँ @verb-agrees
    conceding-then-returning.4:
      say: S [ मैं=i ] | V मानती=concede@concede-return-with(मानती_हूँ,लेकिन) हूँ=AUXILIARY | L2 [ कि=that-clause ] | S2 तुम=you | C2 थके=tired [ हुए=PARTICIPLE ] | V2 थे=be+PAST , | L3 लेकिन=but | M3 इससे=this+by>that | S3 तुम्हारी=your अपमानजनक=disparaging टिप्पणियाँ=remark | C3 जायज़=reasonable:जायज़>excuse-verb | V3 नहीं=not हो=become:होना जातीं=AUXILIARY ।
      clauses: 2=O 3=main
      also: S V L2 S2 C2 V2 , L3 S3 M3 C3 V3
    conceding-then-returning.5:
      say: X बेशक=of-course@concede-return-with(बेशक,लेकिन) | P हमारे=our>we मन=mind>we में=in | S शंकाएँ=qualm | V थीं=be+PAST>have , | L2 लेकिन=but | S2 सच=truth>fact | C2 यही=this+EMPHASIS | V2 है=be>remain | L3 कि=that-clause | S3 योजना=plan | V3 सफल=succeed रही=remain ।
      clauses: 2=main 3=in-C2
      also: (X P S / P X S / P S X) V , L2 (S2 C2) V2 L3 S3 V3
      not: लेकिन > ताकि / बल्कि / वरना @concede-return-with(बेशक,लेकिन)
    all-the-more.1:
      say: S उसकी=her सफलता=success | M [ इसलिए=so>because ] | C और_भी=all-the-more@all-the-more-with(और_भी) उल्लेखनीय=remarkable | V है=be , | L2 क्योंकि=because | P2 उसके=her>she सामने=in-front | S2 कोई=any>nobody आदर्श=model-original:आदर्श>emulate | V2 नहीं=not था=be+PAST>have ।
      also: (S C M V , L2 P2 S2 V2 / L2 P2 S2 V2 , M S C V)
      not: और_भी > भी_और / और_तक / सब_भी @fixed-expression(और_भी)
    all-the-more.2:
      say: S खामोशी=silence | M [ इसलिए=so>because ] | C और_भी=all-the-more@all-the-more-with(और_भी) डरावनी=unnerving | V थी=be+PAST , | L2 क्योंकि=because | S2 घर=house | C2 बच्चों=child से=with:से भरा=full | V2 था=be+PAST ।
      also: (S C M V , L2 S2 C2 V2 / L2 S2 C2 V2 , M S C V)
      not: क्योंकि > ताकि / के_कारण / वरना @fixed-pair(इसलिए,क्योंकि)
    all-the-more.3:
      say: S मैं=i | O आपके=your:आपका आने=come>visit-noun की=of | M [ इसलिए=so>because ] | Mb और_भी=all-the-more@all-the-more-with(और_भी) | V कद्र=value-verb करता=do हूँ=AUXILIARY , | L2 क्योंकि=because | S2 आप=you:आप | C2 [ इतनी=so-degree ] व्यस्त=busy | V2 हैं=be ।
      also:
        - ((S M O / O S M) Mb V , L2 S2 C2 V2 / L2 S2 C2 V2 , M S O Mb V)
        - मैं आपके आने की कद्र इसलिए और भी करता हूँ, क्योंकि आप इतनी व्यस्त हैं।
        - मैं आपके आने की और भी कद्र इसलिए करता हूँ, क्योंकि आप इतनी व्यस्त हैं।
    all-the-more.4:
      say: S [ यह=this ] गलती=mistake | M [ इसलिए=so>because ] | C और_भी=all-the-more@all-the-more-with(और_भी) विडंबनापूर्ण=ironic | V है=be , | L2 क्योंकि=because | S2 यह=it:यह | P2 सटीकता=accuracy पर=on>about [ लिखी=write ] किताब=book में=in | V2 है=be>appear ।
      also: (S C M V , L2 S2 P2 V2 / L2 S2 P2 V2 , M S C V / L2 S P2 V2 , M S2 C V)
    all-the-more.5:
      say: E हमें=we+DATIVE | S इस=this लाइब्रेरी=library की=of | M [ इसलिए=so>because ] | Mb और_भी=all-the-more@all-the-more-with(और_भी) | V ज़रूरत=need है=be , | L2 क्योंकि=because | P2 आसपास=vicinity | S2 कोई=any>none दूसरी=other | V2 नहीं=not है=exist ।
      also:
        - ((E M S / S E M) Mb V , L2 P2 S2 V2 / L2 P2 S2 V2 , M E S Mb V / E S M Mb V , L2 S2 P2 V2)
        - हमें इस लाइब्रेरी की ज़रूरत इसलिए और भी है, क्योंकि आसपास कोई दूसरी नहीं है।
        - हमें इस लाइब्रेरी की और भी ज़रूरत इसलिए है, क्योंकि आसपास कोई दूसरी नहीं है।
        - हमें इस लाइब्रेरी की इसलिए और भी ज़रूरत है, क्योंकि आसपास दूसरी कोई नहीं है।
      not: क्योंकि > ताकि / की_वजह_से / बल्कि @fixed-pair(इसलिए,क्योंकि)
    story.1:
      say: T शहर=town में=in आने=come>arrive के=of दस=ten साल=year बाद=after | S मिया=mia ने=ERGATIVE | O अपने=own>her सभी=all:सभी दोस्तों=friend को=OBJECT | P रात_के_खाने=dinner पर=on>to | V बुलाया=invite ।
    story.2:
      say: X माना=admittedly कि=that-clause | S मैंने=i+ERGATIVE | T अक्सर=often | R आपको=you-plural:आप | V इंतज़ार=wait करवाया=do:करवाना+CAUSATIVE है=PERFECT , | L2 लेकिन=but | T2 आज_रात=tonight | S2 मैं=i | T2b सबसे_पहले=first-adv>first | V2 पहुँची=arrive ।
      clauses: 2=main
    story.3:
      say: S आपकी=your:आपका दोस्ती=friendship | M इसलिए=so>because | C और_भी=all-the-more अनमोल=precious | V है=be , | L2 क्योंकि=because | S2 मैं=i | P2 यहाँ=here | M2 अजनबी=stranger बनकर=become+CONVERB>as | V2 आई=come थी=PAST ।
    story.4:
      say: M मौन=tacit सहमति=agreement:सहमति से=by | S किसी=anyone>nobody ने=ERGATIVE | V ज़िक्र=mention नहीं=not किया=do | L2 कि=that-clause | S2 लियो=leo ने=ERGATIVE | O2 उसकी=her घड़ी=watch-noun | M2 एक=one घंटा=hour आगे=ahead | V2 कर=do>set-clock दी=PERFECTIVE थी=PAST ।
      clauses: 2=O
    story.5:
      say: X प्यारी=dear मिया=mia , | S2 आप=you:आप | L2 भले_ही=even-if>may | T2 हमेशा=always | C2 समय_की_पाबंद=punctual | V2 न=not:न हों=be+SUBJUNCTIVE , | L लेकिन=but | S आपका=your:आपका>you इंतज़ार=wait-noun | T हमेशा=always | C सार्थक=worth:सार्थक | V रहा=remain>be है=PERFECT ।
  questions:
    - मिया किस बात का जश्न मना रही थी? | शहर में दस साल पूरे होने का। | अपने जन्मदिन का। | अपने नए स्टूडियो का।
    - वह सबसे पहले क्यों पहुँची? | लियो ने उसकी घड़ी का समय बदल दिया था। | उसने टैक्सी ली थी। | बाकी लोग रास्ता भटक गए थे।
