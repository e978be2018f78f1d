emphasis:
  title: ज़ोर देना
  patterns:
    singling-out:
      name: किसी एक व्यक्ति या चीज़ पर ज़ोर देना
      shape:
        - O S ने ही V
        - S P में ही V
      notes: single-out-with(ही) focus-before-verb
    leading-up:
      name: मुख्य बात की भूमिका बाँधना
      shape: जो … V , वह है C
      notes: lead-up-with(जो) relative-correlative(जो,वह) focus-last
  sentences:
    singling-out.1:
      say: P पुराने=old पुल=bridge के_पास=near | O जीवाश्म=fossil | S@focus-before-verb नीना=nina ने=ERGATIVE ही=FOCUS@single-out-with(ही) | V खोजा=find:खोजना [ था=PAST ] ।
      also:
        - (P O S) V
        - पुराने पुल के पास जीवाश्म नीना ही ने खोजा था।
        - नीना ही ने पुराने पुल के पास जीवाश्म खोजा था।
      not: नीना ने ही > ही नीना ने @word-after-noun(ही) / नीना ही / नीना की ही @ergative-doer
    singling-out.2:
      say: S इस=this डिज़ाइन=design की=of सादगी=simplicity ही=FOCUS@single-out-with(ही) | O इसे=it:यह | C इतना=so-degree सुंदर=beautiful | V बनाती=make है=AUXILIARY ।
      also: (O S C / O C S) V
      not: बनाती > बनाता / बनाते @noun-gender(सादगी,FEMININE) / बनती @transitive-pair(बनना,बनाना)
    singling-out.3:
      say: L2 जब=when-link | S2 मैं=i | O2 स्टूडियो=studio | V2 बंद=close करना=do चाहती=want थी=PAST , | L [ तब=then:तब ] | S आपने=you:आप+ERGATIVE ही=FOCUS@single-out-with(ही) | R मुझे=i+DATIVE | V तसल्ली=reassure दी=give [ थी=PAST ] ।
      also: ((L2 S2) O2 V2 , L (S R) V / (L S R) V , L2 S2 O2 V2)
    singling-out.4:
      say: S हमने=we+ERGATIVE | T पहली_बार=first-time | P टोक्यो=tokyo में=in ही=FOCUS@single-out-with(ही) | O [ किसी=some:कोई ] बड़ी=large परियोजना=project पर=on | V मिलकर_काम=collaborate किया=do [ था=PAST ] ।
      also:
        - (S T P O) V
        - हमने पहली बार टोक्यो ही में किसी बड़ी परियोजना पर मिलकर काम किया था।
        - टोक्यो ही में हमने पहली बार किसी बड़ी परियोजना पर मिलकर काम किया था।
      not: टोक्यो में ही > में टोक्यो ही / ही में टोक्यो @word-after-noun(में) / टोक्यो ही @word-needed(में)
    singling-out.5:
      say: O उसके=his सहकर्मियों=colleague को=to | S उसकी=his आलोचना=criticism नहीं=not , | Sb@focus-before-verb [ बल्कि=but-rather ] उसके=his कटाक्ष=sarcasm [ ही=FOCUS@single-out-with(ही) ] | V ठेस_पहुँचाते=offend हैं=AUXILIARY ।
      also:
        - S , Sb O V
        - उसके सहकर्मियों को उसके कटाक्ष ही ठेस पहुँचाते हैं, उसकी आलोचना नहीं।
        - उसके कटाक्ष ही उसके सहकर्मियों को ठेस पहुँचाते हैं, उसकी आलोचना नहीं।
    leading-up.1:
      say: E2 मुझे=i+DATIVE | S2 जो=RELATIVE>what@lead-up-with(जो) | V2 चाहिए=need:चाहिए , | S वह=it>what | V है=be | C@focus-last [ एक=INDEFINITE ] खुला-खुला=spacious [ और=and ] हवादार=with:दार+ventilation कमरा=room ।
      clauses: 2=in-S
      also:
        - (E2 S2) V2 , S (V C)
        - मुझे जो चाहिए, वह है एक हवादार और खुला-खुला कमरा।
        - मुझे जो चाहिए, वह एक हवादार और खुला-खुला कमरा है।
        - मुझे एक खुला-खुला और हवादार कमरा चाहिए।
        - मुझे एक हवादार और खुला-खुला कमरा चाहिए।
      not: जो > जिस / जिसने @relative-word-form / कौन @word-for-this-sense(जो,कौन)
    leading-up.2:
      say: O2 नीना=nina की=of>about जिस=RELATIVE>what@lead-up-with(जिस) बात=thing:बात को=OBJECT | S2 हम=we | M2 सबसे=most ज़्यादा=more | V2 सराहते=admire हैं=AUXILIARY , | S वह=it>what | V है=be | C@focus-last मुश्किल=difficult दौर=times-period में=in उसका=her जुझारूपन=resilience ।
      clauses: 2=in-S
      also:
        - (O2 S2) M2 V2 , S (V C)
        - नीना की जो बात हम सबसे ज़्यादा सराहते हैं, वह है मुश्किल दौर में उसका जुझारूपन।
        - नीना की जो बात हम सबसे ज़्यादा सराहते हैं, वह मुश्किल दौर में उसका जुझारूपन है।
        - हम नीना की जो बात सबसे ज़्यादा सराहते हैं, वह है मुश्किल दौर में उसका जुझारूपन।
        - नीना की जिस बात को हम सबसे ज़्यादा सराहते हैं, वह है उसका मुश्किल दौर में जुझारूपन।
        - हम नीना की जिस बात को सबसे ज़्यादा सराहते हैं, वह है उसका मुश्किल दौर में जुझारूपन।
      not: जिस > जो @postposition-takes-case(को,OBLIQUE) / किस @word-for-this-sense(जिस,किस) / जिन @relative-word-form
    leading-up.3:
      say: O2 शोधकर्ताओं=researcher को=OBJECT | S2 जो=RELATIVE>what@lead-up-with(जो) [ बात=thing:बात ] | V2 परेशान=worry-someone करती=do है=AUXILIARY , | S वह=it>what | V है=be | C@focus-last हमारी=our नदियों=river में=in जैव_विविधता=biodiversity का=of घटना=diminish>loss ।
      clauses: 2=in-S
      also:
        - (O2 S2) V2 , S (V C)
        - शोधकर्ताओं को जो बात परेशान करती है, वह है जैव विविधता का हमारी नदियों में घटना।
        - जो बात शोधकर्ताओं को परेशान करती है, वह है जैव विविधता का हमारी नदियों में घटना।
        - वह बात, जो शोधकर्ताओं को परेशान करती है, हमारी नदियों में जैव विविधता का घटना है।
        - हमारी नदियों में जैव विविधता का घटना वह बात है, जो शोधकर्ताओं को परेशान करती है।
      not: वह > जो / उस / उसे @relative-correlative(जो,वह)
    leading-up.4:
      say: T उबाऊ=tedious मीटिंग=meeting के_बाद=after | E मुझे=i+DATIVE | X बस=only:बस>all@single-out-with(बस) | S [ एक=INDEFINITE ] ताज़गी_भरी=refreshing सैर=walk-noun | V चाहिए=want:चाहिए ।
      also:
        - ((T E) X S V / (T E) V X S)
        - E X T S V
    leading-up.5:
      say: E2 आपको=you:आप+DATIVE | T2 सबसे_पहले=first-adv | O2 जो=RELATIVE>what@lead-up-with(जो) | V2 करना=do चाहिए=should , | S वह=it>what | V है=be | C@focus-last रसोई=kitchen के=of>in हर=every उपकरण=appliance का=of प्लग_निकालना=unplug ।
      clauses: 2=in-S
      also: (E2 T2 O2) V2 , S (V C)
    story.1:
      say: T हर=every सुबह=morning | S सिल्वा_जी=mr-silva | V पाते=find>discover | L2 कि=that-clause | P2 उनके=his:उनका बगीचे=garden से=from | S2 एक=one और=other:और पौधा=seedling | V2 गायब=disappear है=be ।
      clauses: 2=O
    story.2:
      say: E मुझे=i+DATIVE | V यकीन=certain:यकीन_होना है=be | L2 कि=that-clause | O2 मेरी=my सब्ज़ियाँ=vegetable | S2@focus-before-verb आपका=your:आपका कुत्ता=dog ही=FOCUS | V2 बर्बाद=destroy कर=do रहा=PROGRESSIVE है=AUXILIARY ।
      clauses: 2=S
    story.3:
      say: S टॉम=tom | M2 उनके=he:वे+HONORIFIC साथ=with | T2 एक=one सर्द=chilly रात=night | M2b बगीचे=garden की=of रखवाली=watch:रखवाली_करना में=in | V2 बिताने=spend-time+INFINITIVE को=to | M बेमन_से=reluctantly | V राज़ी=agree-consent हो=be गया=PERFECTIVE ।
    story.4:
      say: T2 आधी_रात=midnight को=at:को | S2 उन्होंने=they+ERGATIVE | O2 जो=RELATIVE>what | V2 देखा=see , | S वह=it>what | V थी=be+PAST | C@focus-last सलाद_पत्तों=lettuce की_ओर=toward कूच_करती=march-verb घोंघों=snail की=of फ़ौज=army ।
      clauses: 2=in-S
    story.5:
      say: T अगले=next दिन=day | R कुत्ते=dog से=from | M बाकायदा=formal:बाकायदा | S माफ़ी=apology | V माँगी=ask-for गई=PASSIVE | L2 और=and | E2 उसे=it>dog | S2 एक=INDEFINITE बहुत_बड़ी=enormous हड्डी=bone | V2 मिली=receive:मिलना ।
      clauses: 2=main
  questions:
    - सब्ज़ियाँ कौन बर्बाद कर रहा था? | घोंघे। | कबूतर। | टॉम का कुत्ता।
    - कुत्ते से माफ़ी माँगने के अलावा उसे क्या दिया गया? | हड्डी। | गेंद। | कंबल।

whatever-happens:
  title: चाहे जो हो
  patterns:
    no-matter-how:
      name: बताना कि कम-ज़्यादा से फ़र्क नहीं पड़ता
      shape: S चाहे कितना भी C हो , S V
      notes: no-matter-with(चाहे_कितना_भी) verb-form-after(चाहे,SUBJUNCTIVE)
    covering-every-case:
      name: हर संभव स्थिति को समेटना
      shape:
        - चाहे जो भी V , S V
        - S V या न V , S V
      notes: no-matter-with(जो_भी) whether-or-not-with(चाहे_…_या_न)
      forms: जो भी, जिसने भी, जहाँ भी
  sentences:
    no-matter-how.1:
      say: S2 सारा=sara | L2 चाहे=no-matter | C2 कितनी=how-much>how भी=even@no-matter-with(कितनी_भी) थकी=tired | V2 हो=be+SUBJUNCTIVE , | S [ वह=she ] | M [ अपने=own>her ] मरीज़ों=patient के_साथ=with | T हमेशा=always | Mb सलीके_से=tactful:सलीके_से | V पेश_आती=act:पेश_आना>be है=AUXILIARY ।
      also:
        - (S2 L2) C2 V2 , (S M T) Mb V
        - (S2 L2) C2 V2 , S T Mb M V
        - सारा अपने मरीज़ों के साथ हमेशा सलीके से पेश आती है, चाहे वह कितनी भी थकी हो।
        - सारा हमेशा अपने मरीज़ों के साथ सलीके से पेश आती है, चाहे वह कितनी भी थकी हो।
        - चाहे वह कितनी भी थकी हो, सारा अपने मरीज़ों के साथ हमेशा सलीके से पेश आती है।
        - चाहे वह कितनी भी थकी हो, सारा हमेशा अपने मरीज़ों के साथ सलीके से पेश आती है।
        - S2 C2 V2 , (S M T) Mb V ~L2
        - सारा चाहे कितनी थकी हो, वह अपने मरीज़ों के साथ हमेशा सलीके से पेश आती है।
        - चाहे सारा कितनी थकी हो, वह अपने मरीज़ों के साथ हमेशा सलीके से पेश आती है।
        - चाहे कितनी भी थकी हो, सारा अपने मरीज़ों के साथ हमेशा सलीके से पेश आती है।
      not: हो > होगी / होना @verb-form-after(चाहे,SUBJUNCTIVE) / हूँ @verb-agrees
    no-matter-how.2:
      say: S2 तुम=you | L2 चाहे=no-matter | O2 मेरी=my>i | M2 कितनी=how-much>how+much भी=even@no-matter-with(कितनी_भी) | V2 चापलूसी=flatter करो=do+SUBJUNCTIVE , | S मैं=i | R तुम्हें=you+DATIVE | O अपनी=own>my गाड़ी=car | V [ उधार=lend ] नहीं=not दूँगी=give+FUTURE ।
      also:
        - (((S2 L2) (O2 M2) / S2 O2 L2 M2) V2 , S (R O) V / S (R O) V , (S2 L2) (O2 M2) V2)
        - (S2 (O2 M2) V2 , S (R O) V / S (R O) V , S2 (O2 M2) V2) ~L2
        - तुम चाहे मेरी कितनी चापलूसी करो, मैं तुम्हें अपनी गाड़ी उधार नहीं दूँगी।
        - चाहे तुम मेरी कितनी चापलूसी करो, मैं तुम्हें अपनी गाड़ी उधार नहीं दूँगी।
      not: कितनी भी > भी कितनी @word-before-word(कितनी,भी) / बहुत भी / कौन भी @no-matter-with(कितनी_भी)
    no-matter-how.3:
      say: S2 हम=we | O2 बालकनी=balcony | L2 चाहे=no-matter | T2 कितनी=how-many>how भी=even@no-matter-with(कितनी_भी) बार=time-occasion>often | V2 साफ़=clean-verb करें=do+SUBJUNCTIVE , | S कबूतर=pigeon | T हमेशा=always | V लौट=return आते=come हैं=AUXILIARY ।
      also:
        - (((S2 L2) (O2 T2) / (S2 O2) L2 T2) V2 , S T V / S T V , (S2 L2) (O2 T2) V2)
        - L2 T2 S2 O2 V2 , S T V
        - हम बालकनी चाहे कितनी बार भी साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - चाहे हम बालकनी कितनी बार भी साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - हम चाहे कितनी बार भी बालकनी साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - चाहे हम कितनी बार भी बालकनी साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - ((S2 (O2 T2) / O2 S2 T2) V2 , S T V / S T V , S2 (O2 T2) V2) ~L2
        - हम बालकनी चाहे कितनी बार साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - चाहे हम बालकनी कितनी बार साफ़ करें, कबूतर हमेशा लौट आते हैं।
        - हम बालकनी कितनी बार भी साफ़ करें, कबूतर हमेशा लौट आते हैं।
    no-matter-how.4:
      say: E पत्रकार=journalist को=DATIVE | O हर=every अफ़वाह=rumor | V जाँचनी=check चाहिए=should>must , | L2 [ चाहे=no-matter@no-matter-with(चाहे_कितनी_भी) ] | S2 [ वह=it ] | C2 कितनी=how-much>how भी=even विश्वसनीय=plausible | V2 लगे=sound-verb+SUBJUNCTIVE ।
      also:
        - ((E O) V , (L2 S2) C2 V2 / (L2 S2) C2 V2 , E O V)
        - E O , L2 S2 C2 V2 , V
      not: लगे > लगना / लगने / लगा @verb-form-after(चाहे,SUBJUNCTIVE)
    no-matter-how.5:
      say: S2 काम=task | L2 चाहे=no-matter | C2 कितना=how-much>how भी=even@no-matter-with(कितना_भी) कठिन=daunting | V2 लगे=seem+SUBJUNCTIVE , | S ये=this+PLURAL महिलाएँ=woman | O उसे=it | V पूरा=finish करेंगी=do+FUTURE ।
      also:
        - ((S2 L2) C2 V2 , (S O) V / S O V , (S2 L2) C2 V2)
        - (S2 C2 V2 , (S O) V / S O V , S2 C2 V2) ~L2
        - काम चाहे कितना कठिन लगे, ये महिलाएँ उसे पूरा करेंगी।
        - चाहे काम कितना कठिन लगे, ये महिलाएँ उसे पूरा करेंगी।
        - ये महिलाएँ काम पूरा करेंगी, चाहे कितना भी कठिन लगे।
    covering-every-case.1:
      say: P2 काम=work-noun पर=at | L2 [ चाहे=no-matter>whatever ] | S2 जो_भी=whatever@no-matter-with(जो_भी) | V2 हो=happen+SUBJUNCTIVE , | S तुम=you | T हमेशा=always | R मुझसे=i+to:से | V मन_की_बात=confide कह=say सकती=can हो=AUXILIARY ।
      also: ((P2 L2) S2 V2 , (S T R) V / S (T R) V , (P2 L2) S2 V2)
      not: जो_भी > क्या_भी / जिस_भी / कौन_भी @no-matter-with(जो_भी)
    covering-every-case.2:
      say: S2 जिसने_भी=whoever+ERGATIVE@relative-correlative(जिसने_भी,वह) | O2 यह=this नायाब=ingenious यंत्र=mechanism | V2 बनाया=make>design-verb , | S [ वह=he>whoever ] | M घड़ियों=clock के_बारे_में=about | O बहुत=much [ कुछ=something ] | V जानता=know था=PAST ।
      clauses: 2=in-S
      also:
        - (S2 O2) V2 , (S M) O V
        - S M O V , S2 O2 V2
      not: जिसने_भी > जो_भी / जिसे_भी @ergative-doer / किसने_भी @word-for-this-sense(जिसने,किसने)
    covering-every-case.3:
      say: L2 [ चाहे=no-matter>whether ] | S2 नतीजा=result | V2 पसंद=like:पसंद_आना आए=come+SUBJUNCTIVE या=or@whether-or-not-with(आए_या_न_आए) न=not:न आए=come+SUBJUNCTIVE , | E हमें=we+DATIVE | O बिल=invoice | V चुकाना=pay:चुकाना [ ही=EMPHASIS ] होगा=must:होना ।
      also:
        - ((L2 S2) V2 , (E O) V / (E O) V , (L2 S2) V2 / (L2 S2 E) V2 , O V / O V , L2 (S2 E) V2)
        - चाहे नतीजा पसंद आए न आए, हमें बिल चुकाना ही होगा।
      not: या न > या मत @word-for-this-sense(न,मत) / और न / अगर न @whether-or-not-with(आए_या_न_आए)
    covering-every-case.4:
      say: S2 मिया=mia | P2 जहाँ_भी=wherever@no-matter-with(जहाँ_भी) | V2 जाती=go है=AUXILIARY , | O [ एक=INDEFINITE ] स्केचबुक=sketchbook और=and कुछ=a-few पेंसिलें=pencil | M [ साथ=with ] | V ले=take जाती=go है=AUXILIARY ।
      also:
        - (S2 P2) V2 , (O M) V
        - मिया जहाँ भी जाती है, कुछ पेंसिलें और एक स्केचबुक साथ ले जाती है।
        - S2 (O M) V , P2 V2
        - P2 V2 , S2 (O M) V
        - जहाँ भी मिया जाती है, कुछ पेंसिलें और एक स्केचबुक साथ ले जाती है।
    covering-every-case.5:
      say: S2 आप=you:आप | O2 जो_भी=whichever@no-matter-with(जो_भी) यात्रा_मार्ग=itinerary | V2 चुनें=choose+SUBJUNCTIVE , | S [ आप=you:आप ] | O दो=two रातें=night | P प्रायद्वीप=peninsula पर=on | V बिताएँगे=spend-time+FUTURE ।
      also:
        - ((S2 O2) V2 , (S O P) V / S (O P) V , S2 O2 V2)
        - O2 V2 , (S2 O P) V
    story.1:
      say: S उमर=omar ने=ERGATIVE | R अपनी=own>his बेटी=daughter से=to:से | V वादा=promise किया=do | L2 कि=that-clause | S3 चाहे=no-matter जो_भी=whatever | V3 हो=happen+SUBJUNCTIVE , | S2 वह=he | P2 उसकी=her पार्टी=party में=in>at | O2 गिटार=guitar | V2 बजाएगा=play-music+FUTURE ।
      clauses: 2=O 3=under-2
    story.2:
      say: T उस=that दिन=day | M लाख=no-matter:लाख>no-matter+hard-adv ढूँढने=search पर=on भी=even | E उसे=he+DATIVE | S अपना=own>his गिटार=guitar | V नहीं=not मिला=find:मिलना ।
    story.3:
      say: E2 तुम्हारे=your>you पास=near | S2 साज़=instrument | V2 हो=be>have या=or>whether न=not:न हो=be>have , | S दस=ten बच्चे=child | O कॉन्सर्ट=concert की=of | V उम्मीद=expect लगाए=put:लगाना बैठे=sit हैं=AUXILIARY ।
    story.4:
      say: S उसने=he+ERGATIVE | O पतीले=pot और=and लकड़ी_के=wooden चम्मच=spoon | V बाँट=hand-out दिए=PERFECTIVE , | L2 और=and | S2 अचानक_हुआ=spontaneous यह=this कॉन्सर्ट=concert | C2 ज़बरदस्त=phenomenal हिट=success:हिट | V2 रहा=remain>be ।
      clauses: 2=main
    story.5:
      say: P तुम्हारे=your पतीलों=pot से=from>out | T आज=today>ever तक=until:तक | S इससे=this+than>that अच्छी=good चीज़=thing | V नहीं=not निकली=leave>come ।
  questions:
    - उमर की परेशानी क्या थी? | उसका गिटार खो गया था। | उसके हाथ में चोट लगी थी। | वह गाने भूल गया था।
    - बच्चों ने पतीलों का क्या किया? | उन्हें साज़ की तरह बजाया। | उनमें सूप पकाया। | उनसे मीनार बनाई।

hindsight:
  title: पीछे मुड़कर देखना
  patterns:
    another-present:
      name: सोचना कि अतीत अलग होता तो आज कैसा होता
      shape: अगर S ने O V+आ होता , तो आज S V+ता
      notes: mixed-condition unreal-past-with(किया_होता) unreal-result-with(होता)
    deducing-the-past:
      name: अंदाज़ा लगाना कि क्या हुआ होगा
      shape:
        - S ने ज़रूर O V+आ होगा
        - हो सकता है कि S V+आ हो
      notes: past-deduction-with(खाया_होगा) possibility-with(हो_सकता_है) subjunctive-for-unreal
  sentences:
    another-present.1:
      say: L2 अगर=if | S2 मैंने=i+ERGATIVE | T2 कल_रात=last-night | O2 [ अपना=own>my ] फ़ोन=phone | V2 चार्ज=charge-battery किया=do होता=CONDITIONAL@mixed-condition , | L तो=then:तो | T अभी=now:अभी | S हम=we | V भटक=lost:भटकना न=not:न रहे=PROGRESSIVE होते=be+CONDITIONAL ।
      also:
        - ((L2 S2 T2) O2 V2 , L (T S) V / (L2 S2) O2 T2 V2 , L (T S) V / (T S) V , L2 S2 T2 O2 V2 L)
        - ((S2 T2) O2 / S2 O2 T2) V2 , L (T S) V ~L2
        - (T S) V , L2 (S2 T2) O2 V2 ~L
        - अगर मैंने कल रात अपना फ़ोन चार्ज किया होता, तो अभी हम न भटक रहे होते।
        - अगर मैंने कल रात अपना फ़ोन चार्ज किया होता, तो हम अभी न भटक रहे होते।
      not: होते > हैं / होंगे @unreal-result-with(होते) / होता @verb-agrees
    another-present.2:
      say: L2 अगर=if | S2 तुमने=you+ERGATIVE | O2 बेहतर=good:बेहतर जूते=shoe | V2 पहने=wear होते=CONDITIONAL@mixed-condition , | L तो=then:तो | T अब=now | P [ तुम्हारे=your>you ] पैरों=foot>you में=in | S छाले=blister | V न=not:न होते=be+CONDITIONAL>have ।
      also:
        - ((L2 S2) O2 V2 , L (T P) S V / (T P) S V , L2 S2 O2 V2 L)
        - S2 O2 V2 , L (T P) S V ~L2
        - (T P) S V , L2 S2 O2 V2 ~L
      not: पहने > पहनी / पहना @verb-agrees-with-object / पहनती @unreal-past-with(पहने_होते)
    another-present.3:
      say: L2 अगर=if | S2 उसने=he+ERGATIVE | O2 [ अपनी=own>his ] शागिर्दी=apprenticeship | V2 पूरी=finish की=do होती=CONDITIONAL@mixed-condition , | L तो=then:तो | T आज=today | S वह=he | C बढ़ई=carpenter | V होता=be+CONDITIONAL ।
      also:
        - ((L2 S2) O2 V2 , L (T S) C V / (T S) C V , L2 S2 O2 V2 L)
        - आज वह बढ़ई होता, अगर उसने अपनी शागिर्दी पूरी की होती।
        - वह आज बढ़ई होता, अगर उसने अपनी शागिर्दी पूरी की होती।
        - S2 O2 V2 , L (T S) C V ~L2
      not: होता > है / होगा / हो @unreal-result-with(होता)
    another-present.4:
      say: L2 अगर=if | S2 उन्होंने=they+ERGATIVE | O2 [ अपनी=own>their ] विरासत=inheritance | X2 न=not:न | V2 लुटाई=squander | V2b होती=CONDITIONAL@mixed-condition , | L तो=then:तो | S वे=they | T अब_भी=still | C बाग=orchard के=of मालिक=own-verb | V होते=be+CONDITIONAL>own-verb ।
      also:
        - ((L2 S2) O2 (X2 V2) V2b , L (S T) C V / S T C V , L2 S2 O2 X2 V2 V2b L)
        - S2 O2 (X2 V2) V2b , L (S T) C V ~L2
        - (S T) C V , L2 S2 O2 (X2 V2) V2b ~L
    another-present.5:
      say: L2 अगर=if | S2 सारा=sara के=of माता-पिता=parent ने=ERGATIVE | M2 इतना=so-degree | V2 त्याग=sacrifice-verb न=not:न किया=do होता=CONDITIONAL@mixed-condition , | L तो=then:तो | X [ क्या=QUESTION ] | T आज=today | S वह=she>sara | C डॉक्टर=doctor | V होती=be+CONDITIONAL ?
      also:
        - (L2 S2) M2 V2 , L (X (T S) C V / T X S C V / (T S) C V X)
        - S2 M2 V2 , L (X (T S) C V / (T S) C V X) ~L2
        - X (T S) C V , L2 S2 M2 V2 L
        - X (T S) C V , L2 S2 M2 V2 ~L
    deducing-the-past.1:
      say: X [ ज़रूर=must-deduction ] | S किसी=someone ने=ERGATIVE | O केक=cake | V खाया=eat होगा=PRESUMPTIVE@past-deduction-with(खाया_होगा) , | L2 क्योंकि=because | P2 हर_जगह=everywhere | S2 चूरा=crumb | V2 [ पड़ा=lie ] है=exist ।
      also:
        - (X S O) V , L2 (P2 S2) V2
        - L2 P2 S2 V2 , (X S O) V
        - ((X S O) V , P2 S2 V2 / P2 S2 V2 , (X S O) V) ~L2
      not: खाया होगा > खाएगा होगा / खाया चाहिए @past-deduction-with(खाया_होगा) / खाया होगी @verb-agrees-with-object
    deducing-the-past.2:
      say: S तुम्हारा=your पासपोर्ट=passport | V एक्सपायर=expire हो=be ही=EMPHASIS नहीं=not सकता=can@deduction-with(हो_ही_नहीं_सकता) , | L2 क्योंकि=because | S2 तुमने=you+ERGATIVE | O2 [ उसे=it ] | T2 पिछले=last-previous साल=year ही=only:ही | V2 रिन्यू=renew कराया=renew+PART [ था=PAST ] ।
      also:
        - S V , L2 (S2 O2 T2) V2
        - तुम्हारा पासपोर्ट एक्सपायर हो ही नहीं सकता, क्योंकि तुमने उसे पिछले ही साल रिन्यू कराया था।
        - L2 (S2 O2 T2) V2 , S V
        - तुम्हारा पासपोर्ट एक्सपायर नहीं हो सकता, क्योंकि तुमने उसे पिछले साल ही रिन्यू कराया था।
        - तुम्हारा पासपोर्ट एक्सपायर नहीं हो सकता, क्योंकि तुमने पिछले साल ही उसे रिन्यू कराया था।
    deducing-the-past.3:
      say: X शायद=perhaps>may | O2 दफ़्तर=office | V2 समेटते=tidy-verb+CONVERB समय=while:समय | S मैंने=i+ERGATIVE | O रसीद=receipt | V इधर-उधर=misplace रख=put दी=PERFECTIVE हो=SUBJUNCTIVE@possibility-with(शायद_…_हो) ।
      also:
        - (X O2-V2 S O) V
        - शायद दफ़्तर समेटते समय मैंने रसीद इधर-उधर रख दी।
        - शायद मैंने दफ़्तर समेटते समय रसीद इधर-उधर रख दी।
      not: दी हो > दिया हो / दी हूँ / दिए हो @verb-agrees-with-object
    deducing-the-past.4:
      say: S रेडिएटर=radiator | C ठंडे=cold | V हैं=be , | L2 तो=so:तो | X2 [ ज़रूर=must-deduction ] | T2 रात=night में=in>during | S2 हीटिंग=heating | V2 बंद=stop:बंद_होना हो=be गई=PERFECTIVE होगी=PRESUMPTIVE@past-deduction-with(हो_गई_होगी) ।
      clauses: 2=main
      also:
        - S C V , L2 (X2 T2 S2) V2
        - S C V , (X2 T2 S2) V2 ~L2
      not: गई होगी > गया होगा / गई होगा @noun-gender(हीटिंग,FEMININE) / गई चाहिए @past-deduction-with(हो_गई_होगी)
    deducing-the-past.5:
      say: V हो_सकता_है=may@possibility-with(हो_सकता_है) | L2 [ कि=that-clause ] | S2 पर्वतारोही=mountaineer | M2 दुर्गम=difficult:दुर्गम इलाके=terrain की_वजह_से=because-of | V2 लौट=turn-back गए=PERFECTIVE हों=SUBJUNCTIVE@subjunctive-for-unreal ।
      clauses: 2=S
      also:
        - V L2 M2 S2 V2
        - M2 V L2 S2 V2
    story.1:
      say: E मिया=mia को=DATIVE | P अपने=own>her स्टूडियो=studio के=of दरवाज़े=door पर=at | S बनफ़्शे=violet के=of फूलों=flower का=of गुलदस्ता=bouquet | V मिला=find:मिलना , | L2 लेकिन=but | S2 कोई=any>none पर्ची=note | V2 नहीं=not थी=exist+PAST ।
      clauses: 2=main
    story.2:
      say: X ज़रूर=must-deduction | S कोई=some:कोई शर्मीला=timid आशिक=admirer | O2 इन्हें=they:ये | R2 तुम्हारे=your>you लिए=for | V2 छोड़कर=leave-behind+CONVERB | V भाग=run-away गया=PERFECTIVE होगा=PRESUMPTIVE ।
    story.3:
      say: L2 अगर=if | S2 मैं=i | T2 समय_पर=on-time | P2 काम=work-noun पर=at>to | V2 आई=come होती=CONDITIONAL , | L तो=then:तो | E मुझे=i+DATIVE | V पता=know:पता_होना होता=be+CONDITIONAL | L3 कि=that-clause | S3 वह=it | C3 कौन=who | V3 है=be ।
      clauses: 3=S
    story.4:
      say: S वे=they | T पूरे=whole>all दिन=day | V अटकलें_लगाती=speculate रहीं=DURATIVE , | T2 आखिर=finally:आखिर>until | S2 उमर=omar | O3 सारा=sara का=of>for तोहफ़ा=gift | V3 ढूँढता=look-for हुआ=PARTICIPLE | V2 भागा-भागा=rush-in आया=come ।
      clauses: 2=main 3=under-2
    story.5:
      say: X ज़रूर=must-deduction | O2 जूते=shoe का=of फ़ीता=shoelace | V2 बाँधते=tie+CONVERB समय=while:समय | S मैंने=i+ERGATIVE | O फूल=flower | P यहीं=here+EMPHASIS | V छोड़=leave-behind दिए=PERFECTIVE होंगे=PRESUMPTIVE !
  questions:
    - फूल असल में किसके लिए थे? | सारा के लिए। | मिया के लिए। | नीना के लिए।
    - उमर ने फूल नीचे क्यों रखे होंगे? | फ़ीता बाँधने के लिए। | फ़ोन उठाने के लिए। | चाबियाँ ढूँढने के लिए।

saying-it-briefly:
  title: थोड़े में कहना
  patterns:
    act-after-act:
      name: एक काम को अगले से संक्षेप में जोड़ना
      shape:
        - O V+कर S V
        - O V+ने के बाद S V
      notes: linking-verb-form(जाँचकर) shared-subject converb-before-main
      forms:
        - जाँचना → जाँचकर
        - करना → करके
    accompanying-circumstance:
      name: बताना कि साथ-साथ क्या चल रहा है
      shape:
        - S O V+ते हुए V
        - S O V+ए हुए V
      notes: accompanying-with(करते_हुए) lasting-state(दबाए_हुए) shared-subject
  sentences:
    act-after-act.1:
      say: O2 अनुबंध=contract का=of हर=every पन्ना=page | M2 बारीकी_से=scrutinize+PART | V2 जाँचकर=scrutinize+CONVERB@linking-verb-form(जाँचकर) | S नोवाक_मैडम=ms-novak ने=ERGATIVE | T आखिरकार=finally | O [ उस=it पर=on ] | V दस्तखत=sign किए=do ।
      also:
        - ((O2 M2)-V2 S T) O V
        - (S (O2 M2)-V2) O T V
      not: जाँचकर > जाँचना / जाँचता / जाँचने @linking-verb-form(जाँचकर)
    act-after-act.2:
      say: P2 कनाडा=canada में=in | V2 पलने-बढ़ने=grow-up+INFINITIVE@shared-subject | L2 के_कारण=because-of:के_कारण | S मैं=i | M लंबी=long [ और=and ] ठंडी=cold सर्दियों=winter की=of>to | C आदी=accustomed | V हूँ=be ।
      also:
        - S P2 V2 L2 M C V
        - कनाडा में पलने-बढ़ने के कारण मैं ठंडी और लंबी सर्दियों की आदी हूँ।
        - कनाडा में पलने-बढ़ने के कारण लंबी और ठंडी सर्दियों की मैं आदी हूँ।
        - मैं कनाडा में पलने-बढ़ने के कारण ठंडी और लंबी सर्दियों की आदी हूँ।
    act-after-act.3:
      say: O2 रसोई=kitchen का=of | V2 नवीनीकरण=renovate करवाने=do:करवाना+INFINITIVE | L2 के_बाद=after@after-with(के_बाद) | E हमारे=our>we पास=near | M नए=new फ़र्नीचर=furniture के_लिए=for | S पैसे=money | X नहीं=not>none | V बचे=remain:बचना ।
      also: (O2-V2-L2 E M) S (X V)
    act-after-act.4:
      say: O2 काफ़ी=enough नमूने=specimen | V2 जमा=collect करके=do+CONVERB@linking-verb-form(करके) | S शोधकर्ता=researcher | P प्रयोगशाला=laboratory | V लौट=return आईं=come ।
      also: S O2 V2 P V
      not: करके > करना / किया / करो @linking-verb-form(करके)
    act-after-act.5:
      say: T2 एक_बार=once | V2 धोखा=cheat-swindle:धोखा_खाना खाकर=eat+CONVERB>PASSIVE@linking-verb-form(खाकर) | S टॉम=tom | T अब=now | M हद_से_ज़्यादा=unusually:हद_से_ज़्यादा सस्ते=cheap सौदों=offer-noun:सौदा से=from | C सावधान=wary | V रहता=remain>be है=AUXILIARY ।
      also:
        - (T2 V2 (S T M) / S T2 V2 (T M)) C V
        - (T S T2 V2 M / S T T2 V2 M) C V
      not: खाकर > खाना / खाओ / खाने @linking-verb-form(खाकर)
    accompanying-circumstance.1:
      say: S लियो=leo | P2 एक=one हाथ=hand में=in | O2 [ अपना=own>his ] टिकट=ticket | V2 दबाए=clutch+PARTICIPLE@accompanying-with(दबाए_हुए) [ हुए=PARTICIPLE ] | P प्लेटफ़ॉर्म=platform पर=on>along | V दौड़ा=run ।
      also:
        - (S (P2 O2)-V2 P) V
        - (S P V , (P2 O2) V2 / (P2 O2) V2 P S V)
      not: दबाए > दबाना / दबाने / दबाएगा @verb-form-before(हुए,PARTICIPLE)
    accompanying-circumstance.2:
      say: S हम=we | O2 ठंड=cold-noun से=because-of:से सुन्न=numb उँगलियाँ=finger | V2 लिए=take+PARTICIPLE>with@accompanying-with(लिए) | O आखिरी=last बस=bus का=of>for | V इंतज़ार=wait करती=do रहीं=DURATIVE ।
      also:
        - O2 V2 S O V
        - S O O2 V2 V
    accompanying-circumstance.3:
      say: S दोनों=both>two बुज़ुर्ग=elderly दोस्त=friend | O2 [ अपनी=own>their ] जवानी=youth [ को=OBJECT ] | V2 याद=reminisce करते=do+PARTICIPLE [ हुए=PARTICIPLE@accompanying-with(करते_हुए) ] | P बगीचे=garden में=in | V बैठे=sit थे=PAST ।
      also:
        - ((S O2-V2 P) V / S P V , O2 V2)
        - दोनों बुज़ुर्ग दोस्त बगीचे में बैठे हुए अपनी जवानी को याद करते थे।
      not: करते > करना / करने / कर @verb-form-before(हुए,PARTICIPLE)
    accompanying-circumstance.4:
      say: M खिड़की=window के_बाहर=outside-of हॉर्न_बजाती=honk+PARTICIPLE गाड़ियों=car के_चलते=because-of:के_चलते>with@reason-with(के_चलते) | S मैं=i | O [ अपने=own>my ] काम=work-noun पर=on | V ध्यान=concentrate नहीं=not लगा=concentrate+PART पाता=manage:पाना>can ।
      also:
        - (S M O / M O S) V
        - खिड़की के बाहर हॉर्न बजाती गाड़ियों के चलते मैं अपने काम पर ध्यान लगा नहीं पाता।
    accompanying-circumstance.5:
      say: S यात्री=passenger | M2 लंबी=long देरी=delay पर=on>about | V2 बड़बड़ाते=grumble+PARTICIPLE [ हुए=PARTICIPLE@accompanying-with(बड़बड़ाते_हुए) ] | P घुटन_भरी=stuffy ट्रेन=train से=from | V उतरे=descend>leave ।
      also: (S M2-V2 P) V
      not: बड़बड़ाते > बड़बड़ाना / बड़बड़ाने / बड़बड़ाएगा @verb-form-before(हुए,PARTICIPLE)
    story.1:
      say: T2 रात=night को=at:को | O2 रेस्टोरेंट=restaurant | V2 बंद=closed करने=do+INFINITIVE | L2 के_बाद=after | S टॉम=tom ने=ERGATIVE | P डिब्बों=box के_बीच=among | O कुछ=something सरसराहट=rustle | V सुनी=hear ।
    story.2:
      say: M धड़कते=pound-beat दिल=heart से=with:से , | P2 हाथ=hand में=in | O2 कड़ाही=frying-pan | V2 लिए=take+PARTICIPLE , | S वह=he | P आवाज़=noise की_ओर=toward | V दबे_पाँव_बढ़ा=creep ।
    story.3:
      say: M चोर=thief के_बजाय=instead-of | E उसे=he+DATIVE | S एक=INDEFINITE आवारा=stray बिल्ली_का_बच्चा=kitten | O2 ब्रेड=bread का=of टुकड़ा=piece | V2 कुतरता=gnaw हुआ=PARTICIPLE | V मिला=find:मिलना ।
    story.4:
      say: O2 टॉम=tom की=of सबसे=most अच्छी=good मछली=fish | V2 खाकर=eat+CONVERB | S नन्हा=tiny>small मेहमान=guest | P उसकी=his टोपी=hat में=in | V सो=fall-asleep गया=PERFECTIVE ।
    story.5:
      say: S यह=this नन्हा=tiny चटोरा=gourmet:चटोरा | T अब=now | Tb हर=every शाम=evening | P वहीं=there+EMPHASIS | V भोजन=dine करता=do है=AUXILIARY , | L2 और=and | O2 बिल=bill | S2 उसने=he+ERGATIVE>gourmet | T2 कभी_नहीं=never | V2 चुकाया=pay:चुकाना ।
      clauses: 2=main
  questions:
    - आवाज़ कौन कर रहा था? | बिल्ली का बच्चा। | चोर। | साही।
    - मेहमान कहाँ सो गया? | टॉम की टोपी में। | एक डिब्बे में। | कड़ाही में।

reports:
  title: रिपोर्टें
  patterns:
    naming-an-action:
      name: काम को संज्ञा बनाकर कहना
      shape:
        - … का S … V
        - … के M से S V
      notes: action-as-noun-with(निरीक्षण) postposition-takes-case(से,OBLIQUE)
      forms:
        - निरीक्षण करना → … का निरीक्षण
        - गिराया जाना → गिराए जाने पर
    formal-links:
      name: विचारों को औपचारिक ढंग से जोड़ना
      shape: M के मद्देनज़र S V
      notes: formal-link-with(के_मद्देनज़र) postposition-takes-case(के_अनुसार,OBLIQUE)
      forms: के संबंध में, के कारण, के अनुसार, के लिहाज़ से
  sentences:
    naming-an-action.1:
      say: M पुराने=old पुल=bridge के=of जीर्णोद्धार=restoration@action-as-noun-with(जीर्णोद्धार) में=in | S कम_से_कम=at-least दो=two साल=year | V लगेंगे=take-time+FUTURE ।
      also: S M V
      not: के > का @postposition-takes-case(में,OBLIQUE) / की @noun-gender(जीर्णोद्धार,MASCULINE) / ने @possession-with(के)
    naming-an-action.2:
      say: M थिएटर=theater [ के=of ] गिराए=demolish>demolition जाने=PASSIVE+VERBAL_NOUN@action-as-noun-with(गिराया_जाना) पर=on | S स्थानीय=local निवासियों=resident की=of शिकायतों=complaint की=of बाढ़=flood>wave | V आ=come>provoke गई=PERFECTIVE ।
      also: S M V
      not: गिराए जाने > गिराया जाना / गिराए जाना @postposition-takes-case(पर,OBLIQUE) / गिराया गया @action-as-noun-with(गिराया_जाना)
    naming-an-action.3:
      say: M उपकरणों=equipment के=of नियमित=regular निरीक्षण=inspection@action-as-noun-with(निरीक्षण) से=by | S दुर्घटना=accident की=of संभावना=likelihood | Mb काफ़ी_हद_तक=substantially | V घट=diminish>reduce जाती=AUXILIARY है=AUXILIARY ।
      also: (S M Mb / M Mb S) V
    naming-an-action.4:
      say: M यूनिवर्सिटी=university के_साथ=with हमारे=our सहयोग=collaboration से=by | S [ एक=INDEFINITE ] नई=new प्रजाति=species की=of खोज=discovery@action-as-noun-with(खोज) | V हुई=happen>lead-to ।
      also:
        - S M V
        - हमारे यूनिवर्सिटी के साथ सहयोग से एक नई प्रजाति की खोज हुई।
      not: की खोज > का खोज / के खोज @noun-gender(खोज,FEMININE) / को खोज @possession-with(की)
    naming-an-action.5:
      say: M फ़ेरी=ferry सेवा=service-transport के=of निलंबन=suspension@action-as-noun-with(निलंबन) से=by | S कई=several>a-few गाँव=village | C पूरी_तरह=completely अलग-थलग=isolated | V पड़=become:पड़ना>leave-in-state गए=PERFECTIVE [ हैं=PERFECT ] ।
      also: S M C V
    formal-links.1:
      say: M संरचनात्मक=structural क्षति=damage के_मद्देनज़र=in-view-of@formal-link-with(के_मद्देनज़र) | S लाइब्रेरी=library | T अनिश्चित_काल_तक=indefinitely | C बंद=closed | V रहेगी=remain+FUTURE ।
      also: (S M T / M T S) C V
      not: क्षति के_मद्देनज़र > के_मद्देनज़र क्षति @word-after-noun(के_मद्देनज़र) / क्षति की_मद्देनज़र / क्षति का_मद्देनज़र @word-never-changes(के_मद्देनज़र)
    formal-links.2:
      say: S मैं=i | M उस=that बिल=invoice के_संबंध_में=with-regard-to@formal-link-with(के_संबंध_में) | V लिख=write रही=PROGRESSIVE हूँ=AUXILIARY , | O2 जो=RELATIVE | S2 आपने=you:आप+ERGATIVE | T2 पिछले=last-previous हफ़्ते=week | V2 भेजा=send [ था=PAST ] ।
      clauses: 2=in-M
      also:
        - (S M V , O2 (S2 T2) V2 / (O2 S2 T2) V2 , (S M) V / S M , O2 S2 T2 V2 , V)
        - M S V , O2 (S2 T2) V2
        - S M , O2 T2 S2 V2 , V
        - आपने पिछले हफ़्ते जो बिल भेजा था, मैं उस के संबंध में लिख रही हूँ।
        - जो बिल आपने पिछले हफ़्ते भेजा था, मैं उस के संबंध में लिख रही हूँ।
        - आपने जो बिल पिछले हफ़्ते भेजा था, मैं उस के संबंध में लिख रही हूँ।
        - पिछले हफ़्ते आपने जो बिल भेजा था, मैं उस के संबंध में लिख रही हूँ।
    formal-links.3:
      say: M [ एक=INDEFINITE ] तकनीकी=technical खराबी=malfunction के_कारण=owing-to@formal-link-with(के_कारण) | E हमें=we+DATIVE | O आपका=your:आपका अपॉइंटमेंट=appointment | V टालना=postpone पड़ा=must:पड़ना [ है=PERFECT ] ।
      also: (M E O) V
      not: के_कारण > क्योंकि @word-for-this-sense(के_कारण,क्योंकि) / की_कारण @word-never-changes(के_कारण) / इसलिए @formal-link-with(के_कारण)
    formal-links.4:
      say: M नए=new नियमों=rule के_अनुसार=in-accordance-with@formal-link-with(के_अनुसार) | E सभी=all:सभी आवेदकों=applicant को=DATIVE | O समान=same:समान मानदंड=criterion | V पूरे=meet-satisfy करने=do होंगे=must:होना ।
      also:
        - E M O V
        - M O E V
      not: नए नियमों > नया नियम / नया नियमों @postposition-takes-case(के_अनुसार,OBLIQUE) / नई नियमों @noun-gender(नियम,MASCULINE)
    formal-links.5:
      say: M लागत=cost-noun के_लिहाज़_से=in-terms-of@formal-link-with(के_लिहाज़_से) | Mb दोनों=both>two विकल्पों=option के_बीच=between | S अंतर=difference | C नगण्य=negligible | V है=be ।
      also:
        - ((M Mb) (S C) / Mb S M C) V
        - Mb S C V , M
    story.1:
      say: S नीना=nina की=of रिपोर्ट=report ने=ERGATIVE | V दिखाया=show | L2 कि=that-clause | S2 जंगली=wild वनस्पति=vegetation का=of हटाया_जाना=removal | M2 शहर=town की=of मधुमक्खियों=bee के_लिए=for>to | C2 हानिकारक=detrimental | V2 है=be ।
      clauses: 2=O
    story.2:
      say: M इन=this+PLURAL नतीजों=result के_मद्देनज़र=in-view-of | S मैं=i | O एक=INDEFINITE ऐसा=such घास_का_मैदान=meadow बनाने=create की=of | V सलाह=recommend देती=give हूँ=AUXILIARY , | P2 जहाँ=where-link>where | S2 जंगली_फूल=wildflower | V2 पनप=flourish सकें=can+SUBJUNCTIVE ।
      clauses: 2=in-O
    story.3:
      say: M आर्थिक=financial तंगी=constraint के_कारण=owing-to | S नगरपालिका=town:नगरपालिका | R सबसे=most ज़्यादा=more मधुमक्खियों=bee वाले=with:वाला बगीचे=garden के_लिए=for | O सिर्फ़=only एक=one इनाम=prize ही=EMPHASIS | V रख=put>offer सकी=can ।
    story.4:
      say: T चालीस=forty बगीचों=garden के=of व्यवस्थित=methodical निरीक्षण=inspection के_बाद=after | S निर्णायकों=judge-contest ने=ERGATIVE | O अपना=own>their फ़ैसला=decision | V सुनाया=announce:सुनाना ।
    story.5:
      say: S विजेता=winner | V था=be+PAST | C@focus-last उमर=omar , | S2 जो=RELATIVE | T2 अप्रैल=april से=since | X2 बस=simply | O2 घास=grass काटना=cut | V2 भूला=forget हुआ=PARTICIPLE था=PAST ।
      clauses: 2=in-C
  questions:
    - नगरपालिका ने घास का मैदान क्यों नहीं बनाया? | पैसे की कमी थी। | ज़मीन की कमी थी। | उसे रिपोर्ट पर शक था।
    - उमर क्यों जीता? | उसने घास नहीं काटी थी। | उसने गुलाब लगाए थे। | उसने मधुमक्खियाँ खरीदी थीं।

careful-claims:
  title: नपे-तुले दावे
  patterns:
    tendencies-and-appearances:
      name: रुझान और आभास बताना
      shape:
        - S अक्सर V+ता है
        - ऐसा लगता है कि S V
      notes: tendency-with(अक्सर) seeming-with(ऐसा_लगता_है) present-for-habit
    partial-denial:
      name: बात के सिर्फ़ एक हिस्से को नकारना
      shape:
        - ज़रूरी नहीं कि S C हो
        - ऐसा नहीं है कि S V
      notes: partial-denial-with(ज़रूरी_नहीं) verb-form-after(ज़रूरी_नहीं_कि,SUBJUNCTIVE) partial-denial-with(ऐसा_नहीं_है)
  sentences:
    tendencies-and-appearances.1:
      say: S बैठकर=sit+CONVERB>sedentary काम=work>job करने=do वाले=ATTRIBUTIVE [ लोग=people ] | T अक्सर=often>tend@tendency-with(अक्सर) | M पीठ=back-body दर्द=pain और=and थकान=fatigue से=from | V परेशान=suffer रहते=remain हैं=AUXILIARY ।
      also:
        - (T S M / S M T) V
        - बैठकर काम करने वाले लोग अक्सर थकान और पीठ दर्द से परेशान रहते हैं।
        - अक्सर बैठकर काम करने वाले लोग थकान और पीठ दर्द से परेशान रहते हैं।
        - बैठकर काम करने वाले लोग थकान और पीठ दर्द से अक्सर परेशान रहते हैं।
      not: रहते > रहना / रह @present-for-habit / रहता @verb-agrees
    tendencies-and-appearances.2:
      say: V [ ऐसा=such ] लगता=seem@seeming-with(ऐसा_लगता_है) है=AUXILIARY | L2 [ कि=that-clause ] | S2 नई=new दवा=medicine | M2 गंभीर=serious दुष्प्रभावों=side-effect के_बिना=without | O2 दर्द=pain | V2 कम=alleviate करती=do है=AUXILIARY ।
      clauses: 2=S
      also: V L2 (S2 O2 M2 / M2 S2 O2) V2
      not: लगता > लगती / लगते @word-never-changes(लगता_है) / लगाता @word-for-this-sense(लगना,लगाना)
    tendencies-and-appearances.3:
      say: L2 जब=when-link | E2 [ मुझे=i+DATIVE ] | M2 जल्दी=quickly:जल्दी | V2 फ़ैसला=decide करना=do हो=must:होना+SUBJUNCTIVE , | L तो=then:तो | S मैं=i | T अक्सर=often>tend@tendency-with(अक्सर) | O अपने=own>my अंतर्मन=intuition पर=on | V भरोसा=trust करती=do हूँ=AUXILIARY ।
      also:
        - (L2 E2) M2 V2 , L (S T O / T S O / S O T) V
        - मैं अक्सर अपने अंतर्मन पर भरोसा करती हूँ, जब मुझे जल्दी फ़ैसला करना हो।
        - (L2 E2) M2 V2 , S T O V ~L
        - E2 M2 V2 , L (S T O / T S O / S O T) V ~L2
        - जब मुझे फ़ैसला जल्दी करना हो, तो मैं अक्सर अपने अंतर्मन पर भरोसा करती हूँ।
    tendencies-and-appearances.4:
      say: V [ ऐसा=such ] लगता=seem@seeming-with(ऐसा_लगता_है) है=AUXILIARY | L2 [ कि=that-clause ] | S2 यह=this पेंटिंग=painting | O2 खेतों=field से=from लौटते=return [ एक=INDEFINITE ] किसान=peasant परिवार=family को=OBJECT | V2 दर्शाती=portray है=AUXILIARY ।
      clauses: 2=S
      also:
        - V L2 O2 S2 V2
        - ऐसा लगता है कि यह पेंटिंग एक खेतों से लौटते किसान परिवार को दर्शाती है।
        - ऐसा लगता है कि यह पेंटिंग एक किसान परिवार को खेतों से लौटते दर्शाती है।
    tendencies-and-appearances.5:
      say: L2 जब=when-link | S2 पाठ=lesson | C2 लंबे=long और=and नीरस=monotonous | V2 हों=be+SUBJUNCTIVE , | L [ तो=then:तो ] | S छात्रों=student के=of खयालों_में_खोने=daydream की=of संभावना=likelihood>likely@tendency-with(संभावना_ज़्यादा_होना) | C ज़्यादा=more | V [ होती=be ] है=AUXILIARY ।
      also:
        - (S2 L2 C2 V2 , L S C V / S C V , L2 S2 C2 V2)
        - जब पाठ नीरस और लंबे हों, तो छात्रों के खयालों में खोने की संभावना ज़्यादा होती है।
        - जब पाठ लंबे और नीरस हों, तो छात्रों के खयालों में खोने की ज़्यादा संभावना होती है।
        - पाठ लंबे और नीरस हों, तो छात्रों के खयालों में खोने की संभावना ज़्यादा होती है।
      not: की संभावना > का संभावना @noun-gender(संभावना,FEMININE) / संभावना @word-needed(की) / को संभावना @verb-linker(की)
    partial-denial.1:
      say: C ज़रूरी=necessary>necessarily@partial-denial-with(ज़रूरी_नहीं) | V नहीं=not [ है=be ] | L2 कि=that-clause | S2 महँगी=expensive सामग्री=material | M2 सस्ती=cheap [ सामग्री=material ] से=than | C2 [ ज़्यादा=more ] टिकाऊ=durable | V2 हो=be+SUBJUNCTIVE ।
      clauses: 2=S
      also:
        - S2 C V L2 M2 C2 V2
        - महँगी सामग्री सस्ती सामग्री से ज़्यादा टिकाऊ हो, ज़रूरी नहीं है।
        - (C V L2 M2 S2 C2 V2 / C V L2 M2 C2 S2 V2)
      not: हो > होना / होने / थी @verb-form-after(ज़रूरी_नहीं_कि,SUBJUNCTIVE)
    partial-denial.2:
      say: C ऐसा=such@partial-denial-with(ऐसा_नहीं_है) | V नहीं=not [ है=be ] | L2 कि=that-clause | S2 मैं=i | C2 शक्की=cynical | V2 हूँ=be ; | E3 मुझे=i+DATIVE | X3 बस=simply | S3 विश्वसनीय=credible सबूत=evidence | V3 चाहिए=need:चाहिए ।
      clauses: 2=S 3=main
      also: C V L2 S2 C2 V2 ; X3 E3 S3 V3
      not: ऐसा नहीं > ऐसा मत @word-for-this-sense(नहीं,मत) / जैसा नहीं / कैसा नहीं @fixed-expression(ऐसा_नहीं_है_कि)
    partial-denial.3:
      say: S2 [ कोई=some:कोई ] कंपनी=company | M2 कानूनन=legally | O2 जो=RELATIVE [ कुछ=something ] | V2 कर=do सकती=can है=AUXILIARY , | S वह=it सब=everything:सब@partial-denial-with(सब_…_नहीं) | C नैतिक=ethical | V नहीं=not [ होता=be ] ।
      clauses: 2=in-S
      also:
        - (S2 M2 O2) V2 , S C V
        - कोई कंपनी कानूनन जो कुछ कर सकती है, सब नैतिक नहीं होता।
        - S C V , O2 S2 M2 V2
        - S , O2 S2 M2 V2 , C V
        - वह सब कुछ नैतिक नहीं होता, जो कोई कंपनी कानूनन कर सकती है।
        - वह सब कुछ, जो कोई कंपनी कानूनन कर सकती है, नैतिक नहीं होता।
        - कोई कंपनी कानूनन जो कर सकती है, वह सब कुछ नैतिक नहीं होता।
        - जो कोई कंपनी कानूनन कर सकती है, वह सब कुछ नैतिक नहीं होता।
    partial-denial.4:
      say: S हम=we | M पूरी_तरह=entirely@partial-denial-with(पूरी_तरह_…_नहीं) | C आश्वस्त=convinced | V नहीं=not [ हैं=be ] | L2 कि=that-clause | S2 फ़ायदे=advantage | M2 नुकसान=drawback से=than | C2 ज़्यादा=more>outweigh | V2 हैं=be>outweigh ।
      clauses: 2=O
      also:
        - (S M) C V L2 (S2 M2-C2) V2
        - S M C V L2 M2 S2 C2 V2
    partial-denial.5:
      say: S सबसे=most जानकार=knowledgeable विशेषज्ञ=expert | T हमेशा=always@partial-denial-with(हमेशा_…_नहीं) | C सबसे=most अच्छे=good शिक्षक=teacher | V नहीं=not होते=be ।
      also:
        - T S C V
        - S C T V
      not: नहीं होते > मत होते @word-for-this-sense(नहीं,मत) / नहीं होता @verb-agrees / नहीं होना @present-for-habit
    story.1:
      say: S लियो=leo ने=ERGATIVE | M डरते-डरते=fear-verb>apprehensive | R सारा=sara से=from | O अपने=own>his उपन्यास=novel के=of पहले=first अध्याय=chapter पर=on बेबाक=candid राय=opinion | V माँगी=ask-for>ask-request ।
    story.2:
      say: C ऐसा=such | V नहीं=not है=be | L2 कि=that-clause | S2 अध्याय=chapter | C2 खराब=bad | V2 है=be , | L3 लेकिन=but | S3 तुम्हारी=your नायिका=heroine | T3 अक्सर=often>tend | M3 हद_से_ज़्यादा=terribly:हद_से_ज़्यादा | V3 ताने_मारती=sarcastic:ताने_मारना है=AUXILIARY ।
      clauses: 2=S 3=main
    story.3:
      say: C ज़रूरी=necessary>necessarily | X नहीं=not | L2 कि=that-clause | S2 यह=this>that | C2 खामी=flaw | V2 हो=be+SUBJUNCTIVE , | L3 क्योंकि=because | S3 वह=she | T3 हर=every दिन=day | O3 जानें=life:जान भी=also | V3 बचाती=save है=AUXILIARY ।
      clauses: 2=S
    story.4:
      say: S सारा=sara ने=ERGATIVE | O पढ़ना=read | V जारी_रखा=continue | L2 और=and | V2 पाया=find>discover | L3 कि=that-clause | E3 नायिका=heroine का=of | S3 गिटार=guitar वाला=with:वाला एक=INDEFINITE भुलक्कड़=forgetful पति=husband | V3 है=be>have ।
      clauses: 2=main 3=O2
    story.5:
      say: X दोबारा_सोचने_पर=on-reflection | S वह=she | C अपार=immense धैर्य=patience वाली=with:वाला बहुत=very पारखी=perceptive महिला=woman | V लगती=seem है=AUXILIARY ।
  questions:
    - शुरू में सारा किस बात की आलोचना करती है? | नायिका के तानों की। | धीमे कथानक की। | लंबे वर्णनों की।
    - सारा अपनी राय क्यों बदलती है? | वह नायिका में खुद को पहचान लेती है। | लियो अध्याय दोबारा लिखता है। | उमर किताब की तारीफ़ करता है।

negotiating:
  title: मोलभाव
  patterns:
    setting-terms:
      name: समझौते की शर्तें रखना
      shape:
        - S इस शर्त पर V कि S V
        - S V , बशर्ते S V
      notes: provided-with(इस_शर्त_पर) provided-with(बशर्ते) verb-form-after(बशर्ते,SUBJUNCTIVE)
    taking-precautions:
      name: गड़बड़ से बचने का इंतज़ाम करना
      shape:
        - O V , कहीं S V न ले
        - S V , वरना S V
      notes: in-case-with(कहीं_…_न) otherwise-with(वरना)
  sentences:
    setting-terms.1:
      say: S हम=we | O अनुबंध=contract पर=on | M इस_शर्त_पर=on-condition-that@provided-with(इस_शर्त_पर) | V दस्तखत=sign करेंगे=do+FUTURE | L2 कि=that-clause | S2 आप=you:आप | O2 पाइपलाइन=plumbing | V2 ठीक=repair करवाएँ=do:करवाना+SUBJUNCTIVE ।
      also:
        - (S O M) V L2 S2 O2 V2
        - हम अनुबंध पर दस्तखत इस शर्त पर करेंगे कि आप पाइपलाइन ठीक करवाएँ।
        - S O V M L2 S2 O2 V2
      not: करवाएँ > करवाया / करवाने @demand-takes-form(SUBJUNCTIVE) / करवाऊँ @verb-agrees
    setting-terms.2:
      say: S मैं=i | M तुमसे=you+with:से | O शिफ़्ट=shift | V बदल=swap लूँगा=FUTURE , | L2 बशर्ते=provided-that@provided-with(बशर्ते) | S2 तुम=you | R2 मैनेजर=manager को=to | T2 पहले_से=beforehand | V2 बता=tell दो=SUBJUNCTIVE ।
      also:
        - (S (M O) V , L2 S2 (R2 T2) V2 / L2 S2 (R2 T2) V2 , S M O V)
        - L2 S2 (R2 T2) V2 , S O M V
    setting-terms.3:
      say: S आगंतुक=visitor | M इस_शर्त_पर=on-condition-that@provided-with(इस_शर्त_पर) | P प्रयोगशाला=laboratory में=in | V जा=go>enter सकते=may-allowed हैं=AUXILIARY | L2 कि=that-clause | S2 [ वे=they ] | O2 सुरक्षा=safety नियमों=rule का=of | V2 पालन=comply करें=do+SUBJUNCTIVE ।
      also:
        - (S M P) V L2 S2 O2 V2
        - S P V , M L2 S2 O2 V2
      not: कि > ताकि / जबकि / तो @fixed-pair(इस_शर्त_पर,कि)
    setting-terms.4:
      say: S उसने=she+ERGATIVE | O अपना=own>her घर=house | R शहर=town को=to | M इस_शर्त_पर=on-condition-that@provided-with(इस_शर्त_पर) | V वसीयत_में=bequeath दिया=give | L2 कि=that-clause | P2 उसमें=it+in | S2 लाइब्रेरी=library | V2 बने=become+SUBJUNCTIVE ।
      also:
        - (S (O R M) / O S (R M) / M S (O R)) V L2 P2 S2 V2
        - उसने अपना घर शहर को वसीयत में इस शर्त पर दिया कि उसमें लाइब्रेरी बने।
        - उसने अपना घर वसीयत में शहर को इस शर्त पर दिया कि उसमें लाइब्रेरी बने।
        - उसने वसीयत में अपना घर शहर को इस शर्त पर दिया कि उसमें लाइब्रेरी बने।
        - उसने शहर को अपना घर वसीयत में इस शर्त पर दिया कि उसमें लाइब्रेरी बने।
        - S (O R) V , M L2 P2 S2 V2
    setting-terms.5:
      say: S बैंक=bank | O परियोजना=project में=in | V पैसा_लगाएगा=finance-verb+FUTURE , | L2 बशर्ते=provided-that@provided-with(बशर्ते) | S2 [ कोई=some:कोई ] अनुभवी=experienced इंजीनियर=engineer | O2 उसकी=its>it देखरेख=oversee | V2 करे=do+SUBJUNCTIVE>oversee ।
      also: ((S O) V , L2 (S2 O2) V2 / L2 S2 O2 V2 , S O V)
      not: करे > करना / किया / करने @verb-form-after(बशर्ते,SUBJUNCTIVE)
    taking-precautions.1:
      say: O समझौते=agreement की=of [ एक=one ] कॉपी=copy | V रखिए=keep+IMPERATIVE , | L2 कहीं=in-case@in-case-with(कहीं_…_न) | S2 ठेकेदार=contractor | V2 [ अपना=own ] इरादा=intention>change-mind न=not:न@empty-negative(कहीं) बदल=change ले=SUBJUNCTIVE ।
      also:
        - (O V , S2 L2 V2 / L2 S2 V2 , O V)
        - समझौते की एक कॉपी रखिए, कहीं ठेकेदार अपना इरादा बदल न ले।
        - कहीं ठेकेदार अपना इरादा बदल न ले, समझौते की एक कॉपी रखिए।
        - समझौते की एक कॉपी रखिए, ठेकेदार कहीं अपना इरादा बदल न ले।
      not: न बदल ले > मत बदल ले @word-for-this-sense(न,मत) / न बदल लेना / न बदल लिया @form-needed(SUBJUNCTIVE)
    taking-precautions.2:
      say: E हमें=we+DATIVE | T आज=today [ ही=EMPHASIS ] | O बुकिंग=booking | V पक्की=confirm करनी=do होगी=must:होना , | L2 वरना=otherwise@otherwise-with(वरना) | S2 [ हम=we ] | O2 [ अपना=own>our ] बयाना=deposit | V2 गँवा=forfeit देंगे=FUTURE ।
      clauses: 2=main
      also:
        - (E T O) V , L2 S2 O2 V2
        - हमें आज बुकिंग पक्की करनी ही होगी, वरना हम अपना बयाना गँवा देंगे।
        - हमें बुकिंग आज पक्की करनी ही होगी, वरना हम अपना बयाना गँवा देंगे।
      not: वरना > बशर्ते / ताकि / के_बिना @otherwise-with(वरना)
    taking-precautions.3:
      say: S [ मैं=i ] | O कुछ=a-few नमूने=sample | V लाई=bring हूँ=PERFECT , | X2@particle-first(क्या_पता) क्या_पता=in-case:क्या_पता@in-case-with(क्या_पता) | S2 ग्राहक=client | O2 रंगों=color की=of | V2 तुलना=compare करना=do चाहें=want+SUBJUNCTIVE ।
      clauses: 2=main
      also: (X2 S2 O2 V2 , S O V / O S V , X2 S2 O2 V2)
    taking-precautions.4:
      say: P इस=this बाज़ार=market में=in>at | E [ तुम्हें=you+DATIVE ] | V मोलभाव=haggle करना=do होगा=must:होना , | L2 वरना=otherwise@otherwise-with(वरना) | S2 [ तुम=you ] | O2 दोगुने=twice:दोगुना दाम=price:दाम | V2 चुकाओगी=pay:चुकाना+FUTURE ।
      clauses: 2=main
      also: E P V , L2 S2 O2 V2
      not: वरना > बशर्ते / बल्कि / के_बजाय @otherwise-with(वरना)
    taking-precautions.5:
      say: X [ कृपया=please ] | O अपनी=own>your ज़रूरतें=requirement | M साफ़-साफ़=clearly | V बताइए=tell+IMPERATIVE>formulate , | L2 वरना=otherwise@otherwise-with(वरना) | T2 शुरुआत=outset से=from [ ही=EMPHASIS ] | S2 गलतफ़हमियाँ=misunderstanding | V2 होंगी=exist+FUTURE ।
      clauses: 2=main
      also:
        - (X (O M) / O X M) V , L2 (T2 S2) V2
        - कृपया अपनी ज़रूरतें साफ़-साफ़ बताइए, वरना शुरुआत ही से गलतफ़हमियाँ होंगी।
    story.1:
      say: S मिया=mia | O सिल्वा_जी=mr-silva की=of खाली=empty वर्कशॉप=workshop | V किराए_पर_लेना=rent-verb चाहती=want थी=PAST , | L2 लेकिन=but | V2 डरती=fear-verb थी=PAST | L3 कि=that-clause | S3 किराया=rent-noun>price | C3 बूते_से_बाहर=prohibitive | V3 होगा=be+FUTURE ।
      clauses: 2=main 3=O2
    story.2:
      say: S उसने=she+ERGATIVE | O एक=INDEFINITE लंबा-चौड़ा=elaborate भाषण=speech | V तैयार=prepare किया=do | L2 कि=that-clause क्या_पता=in-case:क्या_पता | M2 उनसे=he:वे+with:से | V2 मोलभाव=haggle करना=do पड़े=must:पड़ना ।
    story.3:
      say: S आप=you:आप | O इसे=it:यह | M मुफ़्त_में=for-free | V इस्तेमाल=use कर=do सकती=may-allowed हैं=AUXILIARY , | L2 बशर्ते=on-condition-that:बशर्ते | S2 आप=you:आप | T2 हर=every रविवार=sunday | M2 मेरे=my>i साथ=with | O2 चाय=tea | V2 पिएँ=drink+SUBJUNCTIVE ।
    story.4:
      say: E आपको=you:आप+DATIVE | R मुझे=i+DATIVE | O केक=cake | V लाने=bring देना=let:देना होगा=must:होना , | L2 वरना=otherwise | S2 मैं=i | O2 आपकी=your:आपका पेशकश=offer-noun | V2 स्वीकार=accept नहीं=not कर=do सकती=can ।
      clauses: 2=main
    story.5:
      say: S उनकी=their रविवार=sunday की=of चाय=tea | C इकलौती=only-adj ऐसी=such मुलाकात=appointment:मुलाकात | V बन=become गई=PERFECTIVE , | M2 जिसके=RELATIVE लिए=for | S2 मिया=mia | T2 कभी=ever>never | C2 लेट=late | V2 नहीं=not हुई=be+PAST ।
      clauses: 2=in-C
  questions:
    - सिल्वा जी बदले में क्या चाहते हैं? | रविवार को किसी का साथ। | बगीचे में मदद। | थोड़ा-सा किराया।
    - मिया किस बात पर अड़ जाती है? | केक लाने पर। | दीवारें पेंट करने पर। | अनुबंध पर दस्तखत करने पर।

drama:
  title: नाटकीय मोड़
  patterns:
    instant-succession:
      name: एक घटना के तुरंत बाद दूसरी
      shape:
        - S V+आ ही था कि S V
        - S के V+ते ही S V
      notes: as-soon-as-with(ही_था_कि) as-soon-as-with(पहुँचते_ही)
    not-until-then:
      name: ज़ोर देना कि कुछ कितनी देर से होता है
      shape:
        - V+ने के बाद ही S V
        - जब S V , तभी S V
      notes: only-after-with(के_बाद_ही) only-after-with(तब_जाकर) only-after-with(तभी)
  sentences:
    instant-succession.1:
      say: S हम=we | P डोंगी=canoe में=into | V बैठे=sit>climb ही=no-sooner:ही@as-soon-as-with(ही_थे_कि) थे=PAST | L2 कि=when-link:कि>than | S2 वह=it | V2 डूबने=sink-verb लगी=begin:लगना ।
      also: P S V L2 S2 V2
      not: कि > से / ताकि / जो @fixed-pair(ही_थे,कि)
    instant-succession.2:
      say: S2 तूफ़ान=storm के=of | P2 शहर=town [ में=in ] | V2 पहुँचते=reach+CONVERB ही=no-sooner:ही@as-soon-as-with(पहुँचते_ही) | S बत्तियाँ=light-lamp | V टिमटिमाने=flicker लगीं=begin:लगना ।
      also: (S S2 P2 V2 V / P2 S2 V2 S V)
      not: पहुँचते > पहुँचता / पहुँचती @word-never-changes(पहुँचते_ही) / पहुँचना @as-soon-as-with(पहुँचते_ही)
    instant-succession.3:
      say: S मैंने=i+ERGATIVE | O फाटक=gate | V खोला=open ही=hardly:ही@as-soon-as-with(ही_था_कि) था=PAST | L2 कि=when-link:कि | S2 [ एक=INDEFINITE ] खूँखार=ferocious हंस=goose ने=ERGATIVE | O2 मुझ=i पर=on | V2 हमला=attack कर=do दिया=PERFECTIVE ।
      also: (S O) V L2 (S2 O2) V2
    instant-succession.4:
      say: S उन्होंने=they+ERGATIVE | O शेयर=share-stock | V खरीदे=buy ही=no-sooner:ही@as-soon-as-with(ही_थे_कि) थे=PAST | L2 कि=when-link:कि>than | S2 कीमत=price | V2 धड़ाम_से=plummet गिर=fall गई=PERFECTIVE ।
      also:
        - O S V L2 S2 V2
        - उन्होंने शेयर खरीदे ही थे कि धड़ाम से कीमत गिर गई।
        - शेयर खरीदते ही कीमत धड़ाम से गिर गई।
      not: खरीदे ही थे > खरीदते ही थे / खरीदे ही हैं @form-needed(PAST\_PERFECT) / खरीदी ही थे @verb-agrees-with-object
    instant-succession.5:
      say: S टॉम=tom ने=ERGATIVE | O मछली=fish | P मेज़=table पर=on | V रखी=put ही=barely:ही@as-soon-as-with(ही_थी_कि) थी=PAST | L2 कि=when-link:कि | S2 बिल्ली=cat | P2 उस=it पर=on | V2 झपट=pounce पड़ी=PERFECTIVE ।
      also: (S O P) V L2 (S2 P2) V2
    not-until-then.1:
      say: V2 भुगतान=pay करने=do+INFINITIVE | L2 के_बाद=after ही=only:ही@only-after-with(के_बाद_ही) | E मुझे=i+DATIVE | V एहसास=realize हुआ=be+PAST | L3 कि=that-clause | S3 मैं=i | C3 कितना=how-much>how भोला=naive | V3 था=be+PAST ।
      clauses: 3=S
      also:
        - E V2 L2 V L3 S3 C3 V3
        - (V2 L2 E / E V2 L2) V L3 C3 V3 S3
        - भुगतान के बाद ही मुझे एहसास हुआ कि मैं कितना भोला था।
        - मुझे भुगतान के बाद ही एहसास हुआ कि मैं कितना भोला था।
      not: करने के_बाद ही > करना के_बाद ही @postposition-takes-case(के_बाद,OBLIQUE) / किया के_बाद ही @verb-form-before(के_बाद,INFINITIVE) / के_बाद करने ही @word-before-word(करने,के_बाद)
    not-until-then.2:
      say: L2 जब=when-link>until | S2 कोहरा=fog | V2 छँटा=clear-disperse , | L तब_जाकर=then:तब_जाकर>not+until@only-after-with(तब_जाकर) | E हमें=we+DATIVE | S किले=castle की=of आकृति=silhouette | V दिखी=see:दिखना ।
      also:
        - ((L2 S2) V2 , L (E S) V / E (S L) V , L2 S2 V2)
        - S2 V2 , L (E S) V ~L2
      not: तब_जाकर > कब_जाकर / जब_तक / जब_जाकर @only-after-with(तब_जाकर)
    not-until-then.3:
      say: T लंबी=long जाँच=investigation के_बाद=after ही=only:ही@only-after-with(के_बाद_ही) | S निदेशक=director ने=ERGATIVE | O रिश्वत=bribe लेने=take की=of बात=matter:बात | V मानी=admit ।
      also: (T S O) V
    not-until-then.4:
      say: S ये=this+PLURAL बीज=seed | T तब_तक=until:तब_तक@only-after-with(तब_तक_…_नहीं) | V अंकुरित=sprout नहीं=not होंगे=be+FUTURE , | L2 जब_तक=until | S2 मिट्टी=soil | C2 पर्याप्त=enough:पर्याप्त गरम=warm | V2 न=not:न हो=be [ जाए=SUBJUNCTIVE ] ।
      also:
        - ((L2 S2) C2 V2 , (S T) V / T S V , L2 S2 C2 V2)
        - जब तक मिट्टी पर्याप्त गरम न हो जाए, ये बीज अंकुरित नहीं होंगे।
        - S , L2 S2 C2 V2 , T V
        - S V , L2 S2 C2 V2 ~T
    not-until-then.5:
      say: L2 जब=when-link | S2 तुम_लोग=you-plural | P2 चोटी=summit पर=on | V2 पहुँचोगे=reach+FUTURE , | L तभी=then:तभी+only@only-after-with(तभी) | O पूरा=whole नज़ारा=panorama | V देखोगे=see+FUTURE ।
      also:
        - ((L2 S2) P2 V2 , (L O) V / O L V , L2 S2 P2 V2 / S2 (O L) V , L2 P2 V2 / L2 P2 V2 , L S2 O V)
        - (S2 P2 V2 , (L O) V / P2 V2 , L S2 O V) ~L2
      not: तभी > कभी / जब_तक / अभी_तक @only-after-with(तभी)
    story.1:
      say: S लियो=leo | P पुल=bridge पर=on | V पहुँचा=reach ही=no-sooner:ही था=PAST | L2 कि=when-link:कि>than | E2 उसे=he+DATIVE | P2 नदी=river में=in | S2 एक=INDEFINITE छोटा-सा=small हाथ=hand | V2 दिखा=see:दिखना ।
    story.2:
      say: S वह=he | M बिना_सोचे=instinctively | P बर्फ़ीले=icy पानी=water में=into | V कूद=plunge पड़ा=PERFECTIVE | L2 और=and | O2 धारा=current-water के_खिलाफ़=against | M2 जी-जान_से=fiercely | V2 लड़ा=fight ।
      clauses: 2=main
    story.3:
      say: M2 तैरकर=swim+CONVERB | V2 लौटने=return+INFINITIVE>back | L2 के_बाद=after ही=only:ही | S उसने=he+ERGATIVE | V गौर=notice किया=do | L3 कि=that-clause | S3 उसने=he+ERGATIVE | O3 एक=INDEFINITE बड़ी-सी=large गुड़िया=doll को=OBJECT | V3 बचाया=rescue है=PERFECT ।
      clauses: 3=O
    story.4:
      say: S स्थिति=situation | T तब_तक=until:तब_तक | C हास्यास्पद=ludicrous | V लगती=seem रही=DURATIVE , | L2 जब_तक=until | S2 सारा=sara की=of छोटी-सी=small बेटी=daughter | M2 रोती_हुई=cry>tear | P2 उसकी=his>he ओर=toward | V2 दौड़ी=run नहीं=not आई=come ।
    story.5:
      say: S वह=she | T पूरे=whole>all दिन=day से=since | O यही=this+EMPHASIS>that गुड़िया=doll | V ढूँढ=search रही=PROGRESSIVE है=AUXILIARY , | L2 इसलिए=so | T2 अब=now | S2 तुम=you | C2 उसके=her हीरो=hero:हीरो | V2 हो=be ।
      clauses: 2=main
  questions:
    - लियो ने नदी से किसे निकाला? | एक गुड़िया को। | एक बच्चे को। | एक कुत्ते को।
    - इस बचाव से सबसे ज़्यादा खुश कौन हुई? | सारा की बेटी। | टॉम की छोटी बहन। | मिया की बॉस।

likeness:
  title: समानता
  patterns:
    imagined-likeness:
      name: किसी काल्पनिक बात से तुलना करना
      shape: S ऐसे V , मानो S C हो
      notes: as-if-with(मानो) verb-form-after(मानो,SUBJUNCTIVE)
      forms: ऐसे … मानो, ऐसे … जैसे
    drawing-a-parallel:
      name: दो बातों में समानता दिखाना
      shape: जैसे S V , वैसे ही S V
      notes: just-as-with(जैसे) fixed-pair(जैसे,वैसे_ही) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S वह=he | R [ अपने=own>his ] सहकर्मियों=colleague से=to:से | M ऐसे=thus:ऐसे>as-if | V बात=talk करता=do है=AUXILIARY , | L2 मानो=as-if@as-if-with(मानो) | S2 वे=they | C2 उसके=his मातहत=subordinate | V2 हों=be+SUBJUNCTIVE ।
      also:
        - (R S M / S M R) V , L2 S2 C2 V2
        - S R V , L2 S2 C2 V2 ~M
        - वह अपने सहकर्मियों से बात ऐसे करता है, मानो वे उसके मातहत हों।
      not: हों > होना / होने @verb-form-after(मानो,SUBJUNCTIVE) / हूँ @verb-agrees
    imagined-likeness.2:
      say: S वह=she | M इतराकर=smugly | V मुस्कुराई=smile , | L2 मानो=as-if@as-if-with(मानो) | E2 उसे=she+DATIVE | T2 शुरुआत=beginning से=from [ ही=EMPHASIS ] | S2 जवाब=answer-noun | V2 पता=know:पता_होना हो=be+SUBJUNCTIVE ।
      also:
        - (S M) V , L2 (E2 T2 S2) V2
        - वह इतराकर मुस्कुराई, मानो उसे शुरुआत ही से जवाब पता हो।
        - वह इतराकर मुस्कुराई, मानो उसे जवाब शुरुआत ही से पता हो।
      not: मानो > की_तरह @word-for-this-sense(मानो,की_तरह) / अगर / कैसे @as-if-with(मानो)
    imagined-likeness.3:
      say: S तुम=you | O मुझे=i | M ऐसे=thus:ऐसे>as-if | Mb क्यों=why | V देख=look रही=PROGRESSIVE हो=AUXILIARY , | L2 जैसे=as-if:जैसे@as-if-with(ऐसे_…_जैसे) | S2 मैंने=i+ERGATIVE | O2 [ कोई=some:कोई>something ] असंवेदनशील=insensitive बात=thing:बात | V2 कही=say हो=SUBJUNCTIVE ?
      also:
        - (S (O M Mb) / O S M Mb) V , L2 S2 O2 V2
        - (S Mb O M / Mb S O M) V , L2 S2 O2 V2
    imagined-likeness.4:
      say: S पुरानी=old वॉशिंग_मशीन=washing-machine | M [ ऐसे=thus:ऐसे>as-if ] | V गड़गड़ाती=rumble है=AUXILIARY , | L2 मानो=as-if@as-if-with(मानो) | P2 रसोई=kitchen से=through:से | S2 [ कोई=some:कोई ] ट्रेन=train | V2 गुज़र=pass रही=PROGRESSIVE हो=SUBJUNCTIVE ।
      also: S M V , L2 S2 P2 V2
    imagined-likeness.5:
      say: S हम=we | O पानी=water | M ऐसे=thus:ऐसे>as-if | V इस्तेमाल=use करते=do हैं=AUXILIARY , | L2 मानो=as-if@as-if-with(मानो) | S2 हमारे=our ग्रह=planet के=of संसाधन=resource | C2 असीमित=limitless | V2 हों=be+SUBJUNCTIVE ।
      also:
        - (S M O / O S M) V , L2 S2 C2 V2
        - S O V , L2 S2 C2 V2 ~M
      not: मानो > की_तरह @word-for-this-sense(मानो,की_तरह) / कैसे / जितना @as-if-with(मानो)
    drawing-a-parallel.1:
      say: L2 जैसे=just-as@just-as-with(जैसे) | E2 धावक=runner को=DATIVE | S2 दमखम=stamina | V2 चाहिए=need:चाहिए , | L वैसे_ही=thus | E लेखक=writer को=DATIVE | S धैर्य=patience | V [ चाहिए=need:चाहिए ] ।
      also:
        - ((L2 E2) S2 V2 , (L E) S V / E (L S) V2 , L2 E2 S2 V)
        - L2 E2 S2 , L E S V2
      not: वैसे_ही > कैसे_ही / जैसे_ही / जितना @fixed-pair(जैसे,वैसे_ही)
    drawing-a-parallel.2:
      say: L2 जैसे=just-as@just-as-with(जैसे) | S2 [ कोई=some:कोई ] गाना=song | O2 यादें=memory-recollection | V2 जगा=evoke सकता=can है=AUXILIARY , | L वैसे_ही=thus | S [ कोई=some:कोई ] जानी-पहचानी=familiar गंध=smell-noun भी=also ।
      notes: repeat-left-out
      also: S2 L2 O2 V2 , L S
    drawing-a-parallel.3:
      say: L2 जैसे=just-as@just-as-with(जैसे) | S2 परजीवी=parasite | O2 पेड़=tree को=OBJECT | V2 कमज़ोर=weaken करते=do हैं=AUXILIARY , | L वैसे_ही=thus | S छल=deceit | O दोस्ती=friendship को=OBJECT | V कमज़ोर=weaken करता=do है=AUXILIARY ।
      also:
        - ((L2 S2) O2 V2 , (L S) O V / S (L O) V , L2 S2 O2 V2)
        - जैसे परजीवी पेड़ को कमज़ोर करते हैं, वैसे ही छल दोस्ती को।
        - S O V , L L2 S2 O2 V2
      not: जैसे > कैसे / की_तरह / ताकि @fixed-pair(जैसे,वैसे_ही)
    drawing-a-parallel.4:
      say: L2 जैसे=just-as@just-as-with(जैसे) | S2 मैंने=i+ERGATIVE | M2 अपनी=own>my पूर्ववर्ती=predecessor से=from | V2 सीखा=learn , | L वैसे_ही=thus | S आप=you:आप | M मुझसे=i+from | V सीखेंगे=learn+FUTURE ।
      also:
        - ((L2 S2) M2 V2 , (L S M) V / S (L M) V , L2 S2 M2 V2)
        - S M V , L L2 S2 M2 V2
      not: वैसे_ही > कैसे_ही / जैसे_ही / तब_तक @fixed-pair(जैसे,वैसे_ही)
    drawing-a-parallel.5:
      say: S बच्चे=child | M तसल्ली=reassurance के_लिए=for | O [ अपने=own>their ] माता-पिता=parent पर=on | Mb वैसे_ही=thus>just-as | V निर्भर=rely [ रहते=remain ] हैं=AUXILIARY , | L2 जैसे=just-as@just-as-with(जैसे) | S2 पौधे=plant | O2 रोशनी=light पर=on ।
      notes: repeat-left-out
      also:
        - ((S (M O Mb) / M S (O Mb)) V , L2 S2 O2 / (S M) O V , Mb L2 S2 O2 / L2 S2 O2 V , Mb (S M) O / L2 S2 O2 , Mb S M O V)
        - (L2 S2 O2 , Mb M S O V / S2 L2 O2 , Mb S M O V)
        - S (M O) V , L2 S2 O2 ~Mb
    story.1:
      say: S टॉम=tom की=of नई=new शागिर्द=apprentice | O अपनी=own>her जली_हुई=burn:जलना सॉस=sauce को=OBJECT | M ऐसे=thus:ऐसे>as-if | V घूर=stare रही=PROGRESSIVE थी=PAST , | L2 मानो=as-if | S2 दुनिया=world ही=EMPHASIS | V2 खत्म=end-verb हो=be गई=PERFECTIVE हो=SUBJUNCTIVE ।
    story.2:
      say: L2 जैसे=just-as | S2 बच्चा=child | M2 गिर-गिरकर=fall+CONVERB | O2 चलना=walk:चलना | V2 सीखता=learn है=AUXILIARY , | L वैसे_ही=thus | S रसोइया=cook-noun | M गलतियों=mistake से=through:से | V सीखता=learn है=AUXILIARY ।
    story.3:
      say: S उसने=he+ERGATIVE | O एक=INDEFINITE बिल्कुल=completely:बिल्कुल काली=black कड़ाही=frying-pan | V निकाली=take-out | L2 और=and | O2 उसे=it | M2 ऐसे=thus:ऐसे>as-if | V2 पकड़ा=hold , | L3 मानो=as-if | S3 वह=it | C3 कोई=some:कोई अनमोल=precious रत्न=gem | V3 हो=be+SUBJUNCTIVE ।
      clauses: 2=main 3=under-2
    story.4:
      say: O यह=this | S मैंने=i+ERGATIVE | T रसोइए=cook-noun के_तौर_पर=as:के_तौर_पर अपने=own>my पहले=first दिन=day | V जलाई=burn थी=PAST , | L2 और=and | E2 दमकलकर्मियों=firefighter को=DATIVE | T2 दो_बार=twice | V2 आना=come पड़ा=must:पड़ना था=PAST ।
      clauses: 2=main
    story.5:
      say: S उसने=she+ERGATIVE | V3 हँसकर=laugh+CONVERB | M फिर_से=again | V शुरू=begin किया=do , | L2 और=and | T2 अब=now | P2 चूल्हे=stove के_ऊपर=over | S2 दो=two काली=black कड़ाहियाँ=frying-pan | V2 टँगी=hang हैं=AUXILIARY ।
      clauses: 2=main
  questions:
    - शागिर्द दुखी क्यों थी? | उससे सॉस जल गई थी। | उससे प्लेट टूट गई थी। | टॉम उस पर चिल्लाया था।
    - पुरानी कड़ाही किसने खराब की थी? | टॉम ने। | उमर ने। | नीना ने।

degrees:
  title: कम और ज़्यादा
  patterns:
    even-less-likely:
      name: और भी कम संभव बात को खारिज करना
      shape: … तो दूर , S O भी नहीं V
      notes: let-alone-with(तो_दूर) let-alone-with(तो_क्या) particle-after-focus(भी)
    correcting-an-impression:
      name: गलत धारणा को सुधारना
      shape:
        - V+ना तो दूर , S उल्टे V
        - S उतना C नहीं , जितना C है
      notes: far-from-with(तो_दूर) not-so-much-with(उतना_नहीं_…_जितना)
  sentences:
    even-less-likely.1:
      say: S2 शानदार=magnificent>elaborate दावत=dinner:दावत तैयार=prepare करना=do | C2 तो_दूर=let-alone@let-alone-with(तो_दूर) , | S उमर=omar | O अंडा=egg [ भी=even ] | M मुश्किल_से=barely | V उबाल=boil पाता=manage:पाना>can है=AUXILIARY ।
      also:
        - (S S2 C2 , O M V / S O M V , S2 C2)
        - (S2 C2 , S M O V / S S2 C2 , M O V / S M O V , S2 C2)
      not: तो_दूर > तो_पास / से_दूर / तो_दूरी @fixed-expression(तो_दूर)
    even-less-likely.2:
      say: S2 पूरी=whole पटकथा=screenplay | C2 तो_दूर=let-alone@let-alone-with(तो_दूर) , | E मेरे=my>i पास=near | S सारांश=synopsis पढ़ने=read का=of [ भी=even ] समय=time | V नहीं=not [ है=be>have ] ।
      also:
        - (E S2 C2 , S V / E S V , S2 C2 / S2 C2 , S E V)
        - पूरी पटकथा तो दूर, मेरे पास सारांश पढ़ने का समय भी नहीं है।
        - पूरी पटकथा तो दूर, मेरे पास सारांश भी पढ़ने का समय नहीं है।
        - मेरे पास सारांश पढ़ने का समय भी नहीं है, पूरी पटकथा तो दूर।
        - मेरे पास पूरी पटकथा तो दूर, सारांश पढ़ने का समय भी नहीं है।
    even-less-likely.3:
      say: S2 समुद्र_किनारे=waterfront:समुद्र_किनारा घर=house | C2 तो_दूर=let-alone@let-alone-with(तो_दूर) , | S हम=we | P उपनगर=suburb>suburban में=in | O फ़्लैट=apartment भी=even | X नहीं=not | V खरीद=buy+STEM>afford | Vb सकते=can ।
      also:
        - (S2 C2 , (S P) O (X V) Vb / S S2 C2 , P O (X V) Vb / S P O X V Vb , S2 C2)
        - S P O V X Vb , S2 C2
        - समुद्र किनारे घर तो दूर, हम उपनगर में भी फ़्लैट नहीं खरीद सकते।
        - समुद्र किनारे घर तो दूर, हम उपनगर में फ़्लैट खरीद भी नहीं सकते।
      not: तो_दूर > तो_पास / तो_अकेला / तो_दूरी @fixed-expression(तो_दूर)
    even-less-likely.4:
      say: S2 नौसिखिया=amateur | C2 तो_क्या=let-alone:तो_क्या@let-alone-with(तो_क्या) , | S [ कोई=some:कोई ] पेशेवर=professional-noun भी=even | M इतनी=so-degree>such बारीकी=precision से=with:से | V काम=work नहीं=not कर=do सकता=can ।
      also:
        - (S M V , S2 C2 / M S2 C2 , S V / S2 C2 , M S V)
        - M S V , S2 C2
      not: तो_क्या > तो_कौन / तो_कब / तो_क्यों @fixed-expression(तो_क्या)
    even-less-likely.5:
      say: S2 अपने=own>his अक्षम्य=inexcusable व्यवहार=behavior के_लिए=for माफ़ी_माँगना=apologize | C2 तो_दूर=let-alone@let-alone-with(तो_दूर) , | S उसने=he+ERGATIVE | T कभी=ever>never | O पछतावा=remorse [ तक=even:तक ] | V नहीं=not दिखाया=show ।
      also:
        - (S2 C2 , (S T O) V / S S2 C2 , T O V / S T O V , S2 C2)
        - अपने अक्षम्य व्यवहार के लिए माफ़ी माँगना तो दूर, उसने कभी पछतावा दिखाया तक नहीं।
        - माफ़ी माँगना तो दूर, उसने अपने अक्षम्य व्यवहार के लिए कभी पछतावा तक नहीं दिखाया।
        - माफ़ी माँगना तो दूर, उसने कभी अपने अक्षम्य व्यवहार के लिए पछतावा तक नहीं दिखाया।
    correcting-an-impression.1:
      say: S2 दुश्मनी=hostile दिखाना=show>be | C2 तो_दूर=far-from@far-from-with(तो_दूर) , | S गाँववालों=villager ने=ERGATIVE | O हमें=we | M [ अपने=own>their ] साथ=with>share खाने=meal के_लिए=for | V बुलाया=invite ।
      also:
        - (S S2 C2 , O M V / S2 C2 , S M O V)
        - S S2 C2 , M O V
        - दुश्मनी तो दूर, गाँववालों ने हमें अपने साथ खाने के लिए बुलाया।
      not: दिखाना > दिखाया / दिखाता / दिखाओ @verb-form-before(तो_दूर,INFINITIVE)
    correcting-an-impression.2:
      say: S इस=this अँगूठी=ring का=of मूल्य=value | C उतना=so-degree:उतना@not-so-much-with(उतना_नहीं_…_जितना) आर्थिक=financial | V नहीं=not [ है=be ] , | C2 जितना=as:जितना भावनात्मक=sentimental ।
      also:
        - इस अँगूठी का मूल्य उतना आर्थिक नहीं, जितना भावनात्मक है।
        - इस अँगूठी का मूल्य जितना भावनात्मक है, उतना आर्थिक नहीं।
        - इस अँगूठी का आर्थिक मूल्य उतना नहीं है, जितना भावनात्मक।
        - इस अँगूठी का मूल्य आर्थिक उतना नहीं है, जितना भावनात्मक।
        - इस अँगूठी का मूल्य आर्थिक उतना नहीं, जितना भावनात्मक है।
        - इस अँगूठी का उतना आर्थिक मूल्य नहीं है, जितना भावनात्मक।
      not: जितना > कितना / कैसा @fixed-pair(उतना,जितना) / जितनी @word-agrees-with(जितना,मूल्य)
    correcting-an-impression.3:
      say: S2 समय=time बचाना=save-economize | C2 तो_दूर=far-from@far-from-with(तो_दूर) , | S ये=this+PLURAL दफ़्तरी=bureaucratic प्रक्रियाएँ=procedure | O हमारा=our काम=work-noun | M बेहद=enormously | V उलझा=complicate देती=AUXILIARY हैं=AUXILIARY ।
      also:
        - S S2 C2 , O M V
        - S2 C2 , O S M V
    correcting-an-impression.4:
      say: S उसकी=her सफलता=success | C उतनी=so-degree:उतना@not-so-much-with(उतनी_नहीं_…_जितनी) किस्मत=luck की=of>from देन=gift:देन>come | V नहीं=not [ है=be ] , | C2 जितनी=as:जितना सच्ची=genuine>conscientious मेहनत=work-noun:मेहनत की=of>from ।
      also:
        - उसकी सफलता किस्मत की उतनी देन नहीं है, जितनी सच्ची मेहनत की।
        - उसकी सफलता किस्मत की देन उतनी नहीं है, जितनी सच्ची मेहनत की।
        - उसकी सफलता उतनी किस्मत की देन नहीं, जितनी सच्ची मेहनत की है।
        - उसकी सफलता उतनी किस्मत की नहीं, जितनी सच्ची मेहनत की देन है।
        - उसकी सफलता जितनी सच्ची मेहनत की देन है, उतनी किस्मत की नहीं।
      not: जितनी > कितनी / कैसी / ताकि @fixed-pair(उतनी,जितनी)
    correcting-an-impression.5:
      say: S2 सतही=superficial होना=be | C2 तो_दूर=far-from@far-from-with(तो_दूर) , | S आपकी=your:आपका किताब=book | M अन्याय=injustice पर=on>about | O गहरे=profound सवाल=question | V उठाती=raise-question है=AUXILIARY ।
      also:
        - S S2 C2 , M O V
        - (S2 C2 , S O M V / S S2 C2 , O M V)
    story.1:
      say: T अपने=own>her पहले=first सार्वजनिक=public व्याख्यान=lecture से_पहले=before | S नीना=nina | S2 सोना=sleep | C2 तो_दूर=let-alone , | V आराम=relax भी=even नहीं=not कर=do सकी=can ।
    story.2:
      say: E मुझे=i+DATIVE | M बोलने=speak से=from | S उतना=so-degree:उतना डर=fear>afraid | V नहीं=not लगता=feel:लगना>be , | M2 जितना=as:जितना उस=that सनकी=eccentric प्रोफ़ेसर=professor के=of सवालों=question से=from ।
    story.3:
      say: S प्रोफ़ेसर=professor | T पूरे=whole व्याख्यान=lecture के_दौरान=throughout | V भौंहें_सिकोड़े=frown रहे=DURATIVE | L2 और=and | T2 फिर=then | S2 उन्होंने=he:वे+HONORIFIC | O2 हाथ=hand | V2 उठाया=raise:उठाना , | L3@linker-first तो=then:तो | S3 नीना=nina>her का=of दिल=heart>dismay | V3 बैठ=sit>dismay गया=PERFECTIVE ।
      clauses: 2=main 3=main
    story.4:
      say: S2 उसके=her शोध=research की=of आलोचना=criticize करना=do | C2 तो_दूर=far-from , | S उन्होंने=he:वे+HONORIFIC | O उसे=it | C सारगर्भित=insightful | V बताया=tell>call-name | L3 और=and | O3 मिलकर_काम_करने=collaborate की=of | V3 पेशकश=offer की=do ।
      clauses: 3=main
    story.5:
      say: S वे=he:वे+HONORIFIC | M सिर्फ़=only इसलिए=so>because | V भौंहें_सिकोड़=frown रहे=PROGRESSIVE थे=PAST | L2 कि=that-clause>because | O2 अपना=own>his चश्मा=glasses | P2 ट्रेन=train में=in>on | V2 छोड़=leave-behind आए=come थे=PAST ।
  questions:
    - प्रोफ़ेसर ने क्या पेशकश की? | नीना के साथ काम करने की। | उसका व्याख्यान छापने की। | उसकी गलतियाँ सुधारने की।
    - प्रोफ़ेसर भौंहें क्यों सिकोड़ रहे थे? | उनके पास चश्मा नहीं था। | उन्हें ठीक से सुनाई नहीं दे रहा था। | उनके सिर में दर्द था।
