first-sentences:
  title: पहले वाक्य
  patterns:
    who-does-what:
      name: कौन क्या करता है
      shape: S O V+ता है
      notes: verb-last verb-agrees-gender present-for-habit
      forms:
        - उमर पीता है → मिया पीती है
        - बच्चा खाता है → बच्चे खाते हैं
    who-someone-is:
      name: कोई कौन है
      shape: S C है
      notes: be-for-identity(होना) complement-before-verb verb-agrees
      forms:
        - मैं → हूँ
        - तुम → हो
        - यह, वह → है
        - हम, आप, वे → हैं
  sentences:
    who-does-what.1:
      say: S मिया=mia | O चाय=tea | V पीती=drink+FEMININE@verb-agrees-gender है=AUXILIARY@auxiliary-forms-tense(है,PRESENT) ।
      also: O S V
      not: पीती है > पीता है @verb-agrees-gender / पीती हूँ @verb-agrees / पीना है @present-for-habit
    who-does-what.2:
      say: S मैं=i | O अंग्रेज़ी=english | V बोलता=speak+MASCULINE@verb-agrees-gender हूँ=AUXILIARY@verb-agrees ।
      also: O S V
      not: बोलता हूँ > बोलता है / बोलते हूँ @verb-agrees / बोलना हूँ @present-for-habit
    who-does-what.3:
      say: E हमें=we+DATIVE@experiencer-case(DATIVE) | S [ एक=INDEFINITE ] टैक्सी=taxi | V चाहिए=need:चाहिए@liked-thing-is-subject(चाहिए) ।
      also: S E V
      not: हमें > हम / हमने / हमारे @experiencer-case(DATIVE)
    who-does-what.4:
      say: S उमर=omar | O ब्रेड=bread | V खरीदता=buy+MASCULINE@verb-agrees-gender है=AUXILIARY ।
      also: O S V
    who-does-what.5:
      say: S बच्चे=child+PLURAL | O सेब=apple | V खाते=eat+PLURAL@verb-agrees हैं=AUXILIARY ।
      also: O S V
      not: खाते हैं > खाता है / खाते है / खाता हैं @verb-agrees
    who-someone-is.1:
      say: S सारा=sara | C [ एक=INDEFINITE ] डॉक्टर=doctor | V है=be@be-for-identity(है) ।
      not: डॉक्टर है > डॉक्टर हूँ / डॉक्टर हो @verb-agrees / डॉक्टर @word-needed(है)
    who-someone-is.2:
      say: S मैं=i | C [ एक=INDEFINITE ] छात्रा=student+FEMININE@form-matches-speaker | V हूँ=be@verb-agrees ।
      not: हूँ > है / हो / हैं @verb-agrees
    who-someone-is.3:
      say: S वह=he | C [ एक=INDEFINITE ] शिक्षक=teacher | V है=be@be-for-identity(है) ।
    who-someone-is.4:
      say: S हम=we | C पड़ोसी=neighbor | V हैं=be+PLURAL@verb-agrees ।
      not: हैं > है / हूँ / हो @verb-agrees
    who-someone-is.5:
      say: S तुम=you [ तो=EMPHASIS ] | C कलाकार=artist | V हो=be@verb-agrees !
      not: हो > है / हूँ / हैं @verb-agrees
    story.1:
      say: S टॉम=tom और=and मिया=mia | C पड़ोसी=neighbor | V हैं=be ।
    story.2:
      say: S टॉम=tom | O मछली=fish | V पकाता=cook है=AUXILIARY ।
    story.3:
      say: S मिया=mia | O खिड़की=window | V खोलती=open है=AUXILIARY ।
    story.4:
      say: S एक=INDEFINITE बिल्ली=cat | O मछली=fish | V चुरा=steal लेती=AUXILIARY@compound-verb-nuance(लेना) है=AUXILIARY !
    story.5:
      say: S टॉम=tom और=and मिया=mia | V हँसते=laugh हैं=AUXILIARY ।
    story.6:
      say: S वे=they | O ब्रेड=bread | V खाते=eat हैं=AUXILIARY ।
    story.7:
      say: T अब=now | S वे=they | C दोस्त=friend | V हैं=be ।
  questions:
    - खिड़की कौन खोलता है? | मिया। | टॉम। | बिल्ली।
    - टॉम और मिया क्या खाते हैं? | ब्रेड। | मछली। | सेब।

daily-life:
  title: रोज़ की ज़िंदगी
  patterns:
    saying-when:
      name: समय बताना
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(को)
      forms:
        - रात → रात को
        - रविवार → रविवार को
    saying-where:
      name: जगह बताना
      shape:
        - S P में V
        - S P पर V
      notes: place-before-verb word-after-noun(में) place-marker(पर)
  sentences:
    saying-when.1:
      say: S नीना=nina | T सुबह=morning | V दौड़ती=run@present-for-habit है=AUXILIARY ।
      also: T S V
      not: सुबह दौड़ती > सुबह पर दौड़ती @word-not-needed(पर) / सुबह का दौड़ती @word-not-needed(का) / सुबह दौड़ता @verb-agrees-gender
    saying-when.2:
      say: S मैं=i | T आज=today | V काम=work कर=do@light-verb(करना) रही=PROGRESSIVE@progressive-with(रही) हूँ=AUXILIARY ।
      also:
        - T S V
        - मैं काम आज कर रही हूँ।
    saying-when.3:
      say: S बैंक=bank | T नौ=nine बजे=oclock@time-marker(बजे) | V खुलता=open:खुलना@transitive-pair(खुलना,खोलना) है=AUXILIARY ।
      also: T S V
      not: नौ बजे > बजे नौ @word-before-word(नौ,बजे) / नौ बजे में @word-not-needed(में) / नौ @word-needed(बजे)
    saying-when.4:
      say: S हम=we | T रविवार=sunday को=on:को@time-marker(को) | O फ़ुटबॉल=soccer | V खेलते=play हैं=AUXILIARY ।
      also: (S T O) V
      not: रविवार को > को रविवार @word-after-noun(को) / रविवार में / रविवार ने @time-marker(को)
    saying-when.5:
      say: S वह=he | T रात=night को=at:को@time-marker(को) | V लिखता=write है=AUXILIARY ।
      also: T S V
      not: रात को > को रात @word-after-noun(को) / रात ने / रात के @time-marker(को)
    saying-where.1:
      say: S सारा=sara | P [ एक=INDEFINITE ] अस्पताल=hospital में=in>at@word-after-noun(में) | V काम=work करती=do@light-verb(करना) है=AUXILIARY ।
      also:
        - P S V
        - सारा काम एक अस्पताल में करती है।
      not: अस्पताल में > में अस्पताल @word-after-noun(में) / अस्पताल को @place-marker(में) / अस्पताल @word-needed(में)
    saying-where.2:
      say: S मैं=i | P नदी=river के_पास=near@word-after-noun(के_पास) | V रहती=live हूँ=AUXILIARY ।
      also: P S V
      not: नदी के_पास > के_पास नदी @word-after-noun(के_पास) / नदी का_पास / नदी की_पास @word-never-changes(के_पास)
    saying-where.3:
      say: S चाबियाँ=key+PLURAL | P मेज़=table पर=on@place-marker(पर) | V हैं=be ।
      also: P S V
      not: मेज़ पर हैं > पर मेज़ हैं @word-after-noun(पर) / मेज़ को हैं @place-marker(पर) / मेज़ पर है @verb-agrees
    saying-where.4:
      say: S बिल्ली=cat | P पलंग=bed के_नीचे=under@word-after-noun(के_नीचे) | V सोती=sleep है=AUXILIARY ।
      also: P S V
    saying-where.5:
      say: S हम=we | P घर=home पर=at@place-marker(पर) | V हैं=be ।
      also: P S V
      not: घर पर > पर घर @word-after-noun(पर) / घर को / घर ने @place-marker(पर)
    story.1:
      say: S उमर=omar | P एक=INDEFINITE स्कूल=school में=in>at | V काम=work करता=do है=AUXILIARY ।
    story.2:
      say: T आज=today | S वह=he | Tb देर_से=late-adv | V जागता=wake-up है=AUXILIARY ।
    story.3:
      say: S वह=he | P बस=bus में=in>on | O नाश्ता=breakfast | V करता=do>eat है=AUXILIARY ।
    story.4:
      say: T आठ=eight बजे=oclock | S वह=he | P कक्षा=classroom में=in | V है=be ।
    story.5:
      say: L लेकिन=but | S बच्चे=child | P वहाँ=there | X नहीं=not | V हैं=be ।
    story.6:
      say: S सारा=sara | T नौ=nine बजे=oclock | V फ़ोन=call करती=do है=AUXILIARY ।
    story.7:
      say: X उमर=omar , | T आज=today | S छुट्टी=holiday | V है=be !
  questions:
    - उमर नाश्ता कहाँ करता है? | बस में। | घर पर। | स्कूल में।
    - सारा कब फ़ोन करती है? | नौ बजे। | आठ बजे। | रात को।

yes-and-no:
  title: हाँ और ना
  patterns:
    saying-no:
      name: ना कहना
      shape: S O नहीं V
      notes: negation-with(नहीं) negation-before-verb
      forms: खाती हूँ → नहीं खाती
    yes-no-questions:
      name: हाँ या ना वाला सवाल पूछना
      shape: क्या S O V ?
      notes: question-with(क्या) question-by-intonation
  sentences:
    saying-no.1:
      say: S मैं=i | O मांस=meat | X नहीं=not@negation-with(नहीं) | V खाती=eat [ हूँ=AUXILIARY ] ।
      also:
        - O S X V
        - S X V O
      not: नहीं खाती > मत खाती @word-for-this-sense(नहीं,मत) / नहीं खाना @present-for-habit / नहीं खाते @verb-agrees
    saying-no.2:
      say: S मिया=mia | O कॉफ़ी=coffee | X नहीं=not@negation-with(नहीं) | V पीती=drink [ है=AUXILIARY ] ।
      also:
        - O S X V
        - S X V O
      not: नहीं पीती > मत पीती @word-for-this-sense(नहीं,मत) / नहीं पीता @verb-agrees-gender / नहीं पीना @present-for-habit
    saying-no.3:
      say: X माफ़_कीजिए=sorry , | S [ मैं=i ] | V समझा=understand | Xb नहीं=not@negation-with(नहीं) ।
      also:
        - X , S Xb V
        - S (V Xb) , X
    saying-no.4:
      say: S हम=we | C पर्यटक=tourist | X नहीं=not@negation-with(नहीं) | V हैं=be ।
      also: S C X ~V
      not: नहीं हैं > मत हैं @word-for-this-sense(नहीं,मत) / नहीं हूँ / नहीं हो @verb-agrees
    saying-no.5:
      say: S फ़ोन=phone | P बैग=bag में=in | X नहीं=not@negation-with(नहीं) | V है=be ।
      also:
        - P S X V
        - (S P) X ~V
      not: बैग में नहीं > बैग नहीं में @negation-before-verb / बैग में मत @word-for-this-sense(नहीं,मत) / में बैग नहीं @word-after-noun(में)
    yes-no-questions.1:
      say: X [ क्या=QUESTION@question-with(क्या) ] | S आप=you:आप@polite-you(आप) | O अंग्रेज़ी=english | V बोलती=speak हैं=AUXILIARY ?
      also: (S X O V / (S O) V X)
      not: बोलती हैं > बोलती है / बोलती हूँ / बोलता हैं @verb-agrees
    yes-no-questions.2:
      say: X [ क्या=QUESTION@question-with(क्या) ] | E तुम्हें=you+DATIVE | S मदद=help-noun | V चाहिए=need:चाहिए ?
      also: (E X S V / E S V X)
      not: क्या तुम्हें > क्या तुम / क्या तुमने @experiencer-case(DATIVE) / कौन तुम्हें @question-with(क्या)
    yes-no-questions.3:
      say: X [ क्या=QUESTION@question-with(क्या) ] | S ट्रेन=train | P यहाँ=here | V रुकती=stop है=AUXILIARY ?
      also: (X P S V / S X P V / (S P) V X)
      not: रुकती है > रुकता है @noun-gender(ट्रेन,FEMININE) / रुकती हो @verb-agrees / रुकना है @present-for-habit
    yes-no-questions.4:
      say: X [ क्या=QUESTION@question-with(क्या) ] | S लियो=leo | P होटल=hotel में=in>at | V है=be ?
      also: (X P S V / S X P V / (S P) V X)
    yes-no-questions.5:
      say: X [ क्या=QUESTION@question-with(क्या) ] | S वे=they | O पता=address | V जानते=know हैं=AUXILIARY ?
      also:
        - (S X O V / S O V X)
        - (X O S V / O S V X)
    story.1:
      say: S बिल्ली=cat | O खाना=food>eat | X नहीं=not | V खाती=eat , | L2 और=and | S2 सिल्वा_जी=mr-silva | R2 सारा=sara को=to | V2 फ़ोन=call करते=do हैं=AUXILIARY+HONORIFIC ।
      clauses: 2=main
    story.2:
      say: X क्या=QUESTION | E बिल्ली=cat को=DATIVE | S दवा=medicine | V चाहिए=need:चाहिए ?
    story.3:
      say: X माफ़_कीजिए=sorry , | S मैं=i | Xb नहीं=not | V जानती=know ।
    story.4:
      say: T शाम=evening को=in:को | S सारा=sara | P बगीचे=garden में=in | O टॉम=tom और=and बिल्ली=cat को=OBJECT@animate-object | V देखती=see है=AUXILIARY ।
    story.5:
      say: X टॉम=tom , | Xb क्या=QUESTION | S तुम=you | R बिल्ली=cat को=to | O खाना=food>feed | V खिलाते=feed हो=AUXILIARY ?
    story.6:
      say: X हाँ=yes , | L और=and | S मिया=mia भी=also | R बिल्ली=cat को=to | V खिलाती=feed है=AUXILIARY ।
    story.7:
      say: X सिल्वा_जी=mr-silva , | E बिल्ली=cat को=DATIVE | S डॉक्टर=doctor की=of ज़रूरत=need | Xb नहीं=not | V है=be !
  questions:
    - सारा बिल्ली को कहाँ देखती है? | बगीचे में। | पलंग के नीचे। | नदी के पास।
    - बिल्ली को खाना कौन खिलाता है? | टॉम और मिया। | सारा और उमर। | लियो और नीना।

family:
  title: परिवार
  patterns:
    having-something:
      name: बताना कि आपके पास क्या है
      shape:
        - E के पास S है
        - E का S है
      notes: have-as-existence(के_पास) possession-with(का) thing-after-experiencer
      forms:
        - गाड़ी → मेरे पास गाड़ी है
        - भाई → मेरा एक भाई है
    whose-it-is:
      name: बताना कि चीज़ किसकी है
      shape: S … का C है
      notes: owner-before-thing possession-with(का) possessive-agrees
      forms:
        - का, की, के
        - मेरा, मेरी, मेरे
  sentences:
    having-something.1:
      say: E टॉम=tom के_पास=near@have-as-existence(के_पास) | S [ एक=INDEFINITE ] कुत्ता=dog | V है=be>have ।
      not: टॉम के_पास > टॉम / टॉम ने @have-as-existence(के_पास) / के_पास टॉम @word-after-noun(के_पास)
    having-something.2:
      say: E मेरा=my>i@have-as-existence(मेरा) | S [ एक=INDEFINITE ] बड़ा=big>older-brother भाई=older-brother | V है=be>have ।
      not: मेरा > मैं / मुझे @have-as-existence(मेरा) / मेरी @possessive-agrees
    having-something.3:
      say: X [ क्या=QUESTION ] | E आपके=your:आपका>you@have-as-existence(आपके) | S बच्चे=child+PLURAL | V हैं=be>have ?
      also:
        - E S V X
        - E X S V
    having-something.4:
      say: E उनकी=their>they@have-as-existence(उनकी) | S [ एक=INDEFINITE ] बेटी=daughter | V है=be>have ।
      not: उनकी > उनका @possessive-agrees / वे / उन @have-as-existence(उनकी)
    having-something.5:
      say: E हमारे=our>we पास=near@have-as-existence(पास) | S गाड़ी=car | X नहीं=not | V है=be>have ।
      also:
        - S E X V
        - E S X ~V
      not: हमारे पास > हम पास / हमारा पास @have-as-existence(हमारे_पास) / पास हमारा @word-before-word(हमारे,पास)
    whose-it-is.1:
      say: S यह=this | C मेरा=my@possessive-agrees परिवार=family | V है=be ।
      also:
        - S V C
        - यह परिवार मेरा है।
      not: मेरा > मेरी / मेरे @possessive-agrees / मैं @form-needed(POSSESSIVE)
    whose-it-is.2:
      say: S उमर=omar | C सारा=sara का=of@possession-with(का) पति=husband | V है=be ।
      also:
        - C S V
        - C V S
      not: सारा का पति > सारा की पति @possessive-agrees / पति का सारा @owner-before-thing / सारा पति @word-needed(का)
    whose-it-is.3:
      say: X [ क्या=QUESTION ] | S यह=this | C तुम्हारा=your@possessive-agrees छाता=umbrella | V है=be ?
      also:
        - (S X C V / S C V X)
        - क्या यह छाता तुम्हारा है?
        - यह छाता तुम्हारा है क्या?
        - यह छाता क्या तुम्हारा है?
      not: तुम्हारा > तुम्हारी / तुम्हारे @possessive-agrees / तुम @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S उसकी=her@possessive-agrees माँ=mother | C [ एक=INDEFINITE ] नर्स=nurse | V हैं=be+HONORIFIC ।
      not: उसकी > उसका / उसके @possessive-agrees / उसे @form-needed(POSSESSIVE)
    whose-it-is.5:
      say: E हमारे=our@possessive-agrees माता-पिता=parent के_पास=near | S [ एक=INDEFINITE ] खेत=farm | V है=be>have ।
    story.1:
      say: E मिया=mia को=DATIVE | P सिल्वा_जी=mr-silva की=of किताब=book में=in | S एक=INDEFINITE तस्वीर=photo | V मिलती=find:मिलना है=AUXILIARY ।
    story.2:
      say: P तस्वीर=photo में=in | S एक=INDEFINITE जवान=young आदमी=man | Pb मोटरसाइकिल=motorcycle पर=on | V बैठा=sit है=be ।
    story.3:
      say: X क्या=QUESTION | S यह=this | C आपका=your:आपका बेटा=son | V है=be ?
    story.4:
      say: X नहीं=no , | S यह=this>that तो=EMPHASIS | C मैं=i | V हूँ=be !
    story.5:
      say: S मोटरसाइकिल=motorcycle | P मेरे=my गैराज=garage में=in | V है=be | L2 और=and | S2 चाबी=key | E2 मेरे=my>i पास=near | V2 है=be>have ।
      clauses: 2=main
    story.6:
      say: X क्या=QUESTION | T आज=today | E आपके=your:आपका>you पास=near | S समय=time | V है=be>have ?
    story.7:
      say: T दोपहर=afternoon में=in | S पड़ोसी=neighbor | O मिया=mia और=and सिल्वा_जी=mr-silva को=OBJECT | P मोटरसाइकिल=motorcycle पर=on | V देखते=see हैं=AUXILIARY !
  questions:
    - मिया को तस्वीर कहाँ मिलती है? | एक किताब में। | एक बैग में। | गैराज में।
    - तस्वीर वाला आदमी कौन है? | सिल्वा जी। | सिल्वा जी का बेटा। | सारा का पति।

at-home:
  title: घर पर
  patterns:
    describing-things:
      name: कोई चीज़ कैसी है
      shape: S C है
      notes: complement-before-verb adjective-agrees word-never-changes(सुंदर)
      forms: छोटा, छोटी, छोटे
    what-is-there:
      name: बताना कि कहाँ क्या है
      shape: P में S है
      notes: place-first existence-with(है) absence-with(नहीं_है)
  sentences:
    describing-things.1:
      say: S रसोई=kitchen | C छोटी=small+FEMININE@adjective-agrees | V है=be ।
      not: छोटी है > छोटा है / छोटे है @noun-gender(रसोई,FEMININE) / छोटी हूँ @verb-agrees
    describing-things.2:
      say: S पानी=water@noun-gender(पानी,MASCULINE) | C ठंडा=cold+MASCULINE@adjective-agrees | V है=be ।
      not: ठंडा है > ठंडी है @noun-gender(पानी,MASCULINE) / ठंडे है @adjective-agrees / ठंडा हैं @verb-agrees
    describing-things.3:
      say: S आपका=your:आपका घर=house | C सुंदर=beautiful@word-never-changes(सुंदर) | V है=be !
    describing-things.4:
      say: X [ क्या=QUESTION ] | S तौलिए=towel+PLURAL | C साफ़=clean@word-never-changes(साफ़) | V हैं=be ?
      also: (S X C V / S C V X)
      not: हैं > है / हो / हूँ @verb-agrees
    describing-things.5:
      say: S मैं=i | C बहुत=very थकी=tired+FEMININE@adjective-agrees [ हुई=PARTICIPLE ] | V हूँ=be ।
    what-is-there.1:
      say: P बगीचे=garden+OBLIQUE में=in@postposition-takes-case(में,OBLIQUE) | S [ एक=INDEFINITE ] पेड़=tree | V है=exist@existence-with(है) ।
      also: S P V
      not: बगीचे में > बगीचा में @postposition-takes-case(में,OBLIQUE) / में बगीचे @word-after-noun(में) / बगीचे @word-needed(में)
    what-is-there.2:
      say: P शेल्फ़=shelf पर=on | S कप=cup | V हैं=exist+PLURAL@existence-with(हैं) ।
      also: S P V
    what-is-there.3:
      say: X [ क्या=QUESTION ] | P बाथरूम=bathroom में=in | S शावर=shower | V है=exist@existence-with(है) ?
      also:
        - (P X S V / P S V X)
        - (X S P V / S P V X)
    what-is-there.4:
      say: P फ़्रिज=fridge में=in | S दूध=milk | X नहीं=not>none@absence-with(नहीं_है) | V है=exist ।
      also:
        - S P X V
        - (P S) X ~V
      not: नहीं है > मत है @word-for-this-sense(नहीं,मत) / नहीं हैं / नहीं हूँ @verb-agrees
    what-is-there.5:
      say: P मेरे=my कमरे=room+OBLIQUE में=in | S [ एक=INDEFINITE ] चूहा=mouse | V है=exist@existence-with(है) !
      also: S P V
      not: मेरे कमरे > मेरा कमरा / मेरा कमरे / मेरे कमरा @postposition-takes-case(में,OBLIQUE)
    story.1:
      say: S मिया=mia का=of फ़्लैट=apartment | C अच्छा=nice | V है=be , | L2 लेकिन=but | P2 उसमें=it+in>apartment | S2 कुर्सियाँ=chair | X2 नहीं=not>none | V2 हैं=exist ।
      clauses: 2=main
    story.2:
      say: T आज=today | S उसका=her जन्मदिन=birthday | V है=be | L2 और=and | S2 वह=she | C2 अकेली=alone | V2 है=be ।
      clauses: 2=main
    story.3:
      say: T शाम=evening को=in:को | S वह=she | O एक=INDEFINITE आवाज़=noise | V सुनती=hear है=AUXILIARY ।
    story.4:
      say: P दरवाज़े=door पर=at | S कुछ=some लोग=people | V हैं=exist !
    story.5:
      say: S वे=they | C उसके=her पड़ोसी=neighbor | V हैं=be ।
    story.6:
      say: S टॉम=tom | O केक=cake | V लाता=bring है=AUXILIARY | L2 और=and | S2 सब=everyone | O2 एक-एक=one@doubling कुर्सी=chair | V2 लाते=bring हैं=AUXILIARY ।
      clauses: 2=main
    story.7:
      say: T अब=now | S फ़्लैट=apartment | C भरा=full हुआ=PARTICIPLE | V है=be | L2 और=and | S2 मिया=mia | C2 खुश=happy | V2 है=be ।
      clauses: 2=main
  questions:
    - दरवाज़े पर कौन है? | मिया के पड़ोसी। | मिया के माता-पिता। | मिया का बड़ा भाई।
    - सब लोग क्या लाते हैं? | कुर्सी। | कप। | किताब।

food:
  title: खाना
  patterns:
    liking-things:
      name: अपनी पसंद बताना
      shape: E को S पसंद है
      notes: liked-thing-is-subject(पसंद_है) experiencer-case(DATIVE)
      forms:
        - मैं → मुझे
        - तुम → तुम्हें
        - हम → हमें
    wanting-and-ordering:
      name: कुछ चाहना और मँगाना
      shape:
        - E को S चाहिए
        - R को O दीजिए
      notes: want-with(चाहिए) liked-thing-is-subject(चाहिए) request-with(दीजिए)
      forms:
        - वह → उसे
        - आप → आपको
  sentences:
    liking-things.1:
      say: E मुझे=i+DATIVE@experiencer-case(DATIVE) | S चॉकलेट=chocolate | V पसंद=like:पसंद_होना@liked-thing-is-subject(पसंद_है) है=be ।
      also: S E V
      not: मुझे > मैं / मैंने / मुझ @experiencer-case(DATIVE)
    liking-things.2:
      say: X [ क्या=QUESTION ] | E तुम्हें=you+DATIVE | S पनीर=cheese | V पसंद=like:पसंद_होना@liked-thing-is-subject(पसंद_है) है=be ?
      also: (X S E V / E X S V / (E S) V X)
      not: है > हो / हूँ / हैं @liked-thing-is-subject(पसंद_है)
    liking-things.3:
      say: E मेरी=my बेटी=daughter को=DATIVE@experiencer-case(DATIVE) | S सब्ज़ियाँ=vegetable+PLURAL | V पसंद=like:पसंद_होना नहीं=not [ हैं=be ] ।
      also:
        - S E V
        - मेरी बेटी को सब्ज़ियाँ नहीं पसंद हैं।
        - सब्ज़ियाँ मेरी बेटी को नहीं पसंद हैं।
      not: बेटी को > बेटी @word-needed(को) / बेटी ने / बेटी से @experiencer-case(DATIVE)
    liking-things.4:
      say: E हमें=we+DATIVE@experiencer-case(DATIVE) | S यह=this रेस्टोरेंट=restaurant | V पसंद=like:पसंद_होना है=be ।
      also: S E V
    liking-things.5:
      say: E बच्चों=child+PLURAL को=DATIVE@postposition-takes-case(को,OBLIQUE) | S आइसक्रीम=ice-cream | M बहुत=very>love | V पसंद=like:पसंद_होना>love है=be ।
      also: S E M V
      not: बच्चों को > बच्चा को @postposition-takes-case(को,OBLIQUE) / बच्चों @word-needed(को) / बच्चों ने @experiencer-case(DATIVE)
    wanting-and-ordering.1:
      say: E मुझे=i+DATIVE | S [ एक=INDEFINITE ] सैंडविच=sandwich | V चाहिए=want:चाहिए@want-with(चाहिए) ।
      also: S E V
      not: मुझे > मैं / मैंने / मुझ @experiencer-case(DATIVE)
    wanting-and-ordering.2:
      say: X [ क्या=QUESTION ] | E आपको=you:आप+DATIVE | S चीनी=sugar | V चाहिए=want:चाहिए@want-with(चाहिए) ?
      also: (X S E V / E X S V / (E S) V X)
      not: आपको > आप / आपने / आपका @experiencer-case(DATIVE)
    wanting-and-ordering.3:
      say: E उसे=she+DATIVE | S चावल=rice | X नहीं=not | V चाहिए=want:चाहिए@want-with(चाहिए) ।
      also: S E X V
      not: उसे > उसने / उस / उसकी @experiencer-case(DATIVE)
    wanting-and-ordering.4:
      say: X [ कृपया=please ] | R [ मुझे=i+DATIVE ] | O [ एक=INDEFINITE ] सलाद=salad | V दीजिए=give+POLITE>want@request-with(दीजिए) ।
      also: ((X R O) V / R O V , X)
    wanting-and-ordering.5:
      say: X [ कृपया=please ] | R [ हमें=we+DATIVE ] | O जूस=juice | V दीजिए=give+POLITE>want@request-with(दीजिए) ।
      also: ((X R O) V / R O V , X)
      not: हमें > हम / हमने / हमारी @receiver-case(DATIVE)
    story.1:
      say: E सारा=sara को=DATIVE | S भूख=hunger>hungry | V लगी=feel:लगना है=be | L2 और=and | E2 उसे=she+DATIVE>sara | S2 सूप=soup | V2 चाहिए=want:चाहिए ।
      clauses: 2=main
    story.2:
      say: S उमर=omar | V खाना=food>cook बनाता=make>cook है=AUXILIARY , | L2 लेकिन=but | P2 उसके=his सूप=soup में=in | S2 बहुत=very नमक=salt>salty | V2 है=be ।
      clauses: 2=main
    story.3:
      say: X क्या=QUESTION | E तुम्हें=you+DATIVE | S मेरा=my सूप=soup | V पसंद=like:पसंद_आना आया=come ?
    story.4:
      say: E मुझे=i+DATIVE | S कटोरा=bowl | V पसंद=like:पसंद_आना आया=come ।
    story.5:
      say: S उमर=omar | O सूप=soup | V चखता=taste-verb है=AUXILIARY | L2 और=and | R2 एक=INDEFINITE रेस्टोरेंट=restaurant को=to | V2 फ़ोन=call करता=do है=AUXILIARY ।
      clauses: 2=main
    story.6:
      say: X जी=POLITE>please , | E हमें=we+DATIVE | S एक=INDEFINITE पिज़्ज़ा=pizza | V चाहिए=want:चाहिए ।
    story.7:
      say: S वेटर=waiter | O उनका=their पता=address | T पहले_से=beforehand>already | V जानता=know है=AUXILIARY ।
  questions:
    - सारा को क्या पसंद आता है? | कटोरा। | सूप। | ब्रेड।
    - उमर क्या मँगाता है? | पिज़्ज़ा। | सलाद। | चावल।

shopping:
  title: खरीदारी
  patterns:
    what-kind:
      name: बताना कि कैसी चीज़
      shape:
        - E को नया S चाहिए
        - E को नई S चाहिए
      notes: adjective-before-noun adjective-agrees word-never-changes(लाल)
      forms: नया जूता, नए जूते, नई कमीज़
    counting-and-amounts:
      name: गिनती और मात्रा
      shape: S तीन O V
      notes: word-before-noun(तीन) plural-form
      forms:
        - एक अंडा → छह अंडे
        - एक दुकान → दो दुकानें
        - एक टमाटर → तीन टमाटर
  sentences:
    what-kind.1:
      say: E मुझे=i+DATIVE | S [ एक=INDEFINITE ] सफ़ेद=white@adjective-before-noun कमीज़=shirt | V चाहिए=want:चाहिए ।
      also: S E V
    what-kind.2:
      say: E नीना=nina को=DATIVE | S नए=new+PLURAL@adjective-agrees जूते=shoe+PLURAL | V चाहिए=need:चाहिए ।
      also: S E V
      not: नए जूते > नया जूते / नई जूते @adjective-agrees / नए जूतों @subject-case(NOMINATIVE)
    what-kind.3:
      say: X [ क्या=QUESTION ] | E आपके=your:आपका>you पास=near | S [ कोई=any ] बड़ा=big@adjective-agrees डिब्बा=box | V है=be>have ?
      also:
        - (E X S V / E S V X)
        - (X S E V / S E V X / S V X E)
      not: बड़ा डिब्बा > बड़ी डिब्बा / बड़े डिब्बा / बड़ा डिब्बे @adjective-agrees
    what-kind.4:
      say: E उसे=she+DATIVE | S लाल=red@word-never-changes(लाल) ड्रेस=dress | V पसंद=like:पसंद_होना है=be ।
      also: S E V
      not: लाल > लाली / लाला / लाले @word-never-changes(लाल)
    what-kind.5:
      say: S यह=this>that | C अच्छी=good+FEMININE@adjective-agrees कीमत=price | V है=be ।
      also: यह कीमत अच्छी है।
      not: अच्छी > अच्छा / अच्छे @noun-gender(कीमत,FEMININE) / अच्छी की @word-not-needed(की)
    counting-and-amounts.1:
      say: S टॉम=tom | O तीन=three@word-before-noun(तीन) टमाटर=tomato | V खरीदता=buy है=AUXILIARY ।
      also: O S V
    counting-and-amounts.2:
      say: E हमें=we+DATIVE | S छह=six अंडे=egg+PLURAL@plural-form | V चाहिए=need:चाहिए ।
      also: S E V
      not: छह अंडे > छह अंडा @plural-form / छह अंडों @subject-case(NOMINATIVE) / छह का अंडे @word-not-needed(का)
    counting-and-amounts.3:
      say: E मुझे=i+DATIVE | S पानी=water की=of दो=two बोतलें=bottle+PLURAL@plural-form | V चाहिए=want:चाहिए ।
      also:
        - S E V
        - मुझे दो पानी की बोतलें चाहिए।
        - मुझे दो बोतलें पानी की चाहिए।
        - मुझे दो बोतलें पानी चाहिए।
      not: की दो बोतलें > का दो बोतलें / के दो बोतलें @noun-gender(बोतल,FEMININE) / की दो बोतलों @subject-case(NOMINATIVE)
    counting-and-amounts.4:
      say: P इस=this+OBLIQUE सड़क=street पर=on | S बहुत_सारी=many@word-before-noun(बहुत_सारी) दुकानें=store+PLURAL | V हैं=exist ।
      also:
        - S P V
        - इस सड़क पर दुकानें बहुत सारी हैं।
      not: बहुत_सारी दुकानें > बहुत_सारे दुकानें / बहुत_सारा दुकानें @noun-gender(दुकान,FEMININE) / बहुत_सारी दुकानों @subject-case(NOMINATIVE)
    counting-and-amounts.5:
      say: E मेरे=my>i पास=near | S थोड़े=a-little@word-agrees-with(थोड़े,पैसे) पैसे=money+PLURAL | V हैं=be>have ।
      also: S E V
    story.1:
      say: E लियो=leo को=DATIVE | S नया=new कोट=coat | V चाहिए=want:चाहिए ।
    story.2:
      say: S वह=he और=and मिया=mia | P एक=INDEFINITE महँगी=expensive दुकान=store में=in | V हैं=be ।
    story.3:
      say: S लियो=leo | O पाँच=five काले=black और=and चार=four नीले=blue कोट=coat | V पहनकर=wear>try-on देखता=see>try-on है=AUXILIARY ।
    story.4:
      say: E उसे=he+DATIVE | S ये=this+PLURAL कोट=coat | V पसंद=like:पसंद_आना नहीं=not आते=come ।
    story.5:
      say: T फिर=then | S वह=he | P कुर्सी=chair पर=on | O एक=INDEFINITE भूरा=brown कोट=coat | V देखता=see है=AUXILIARY ।
    story.6:
      say: E मुझे=i+DATIVE | S यह=this सुंदर=beautiful कोट=coat | V चाहिए=want:चाहिए !
    story.7:
      say: X लियो=leo , | S वह=that तो=EMPHASIS | C तुम्हारा=your पुराना=old कोट=coat | V है=be ।
  questions:
    - लियो कितने काले कोट पहनकर देखता है? | पाँच। | चार। | दो।
    - लियो को कौन-सा कोट पसंद आता है? | अपना पुराना कोट। | एक नीला कोट। | मिया का कोट।

getting-to-know-you:
  title: जान-पहचान
  patterns:
    asking-what-who:
      name: क्या और कौन पूछना
      shape:
        - S क्या V ?
        - S कौन है ?
      notes: question-word-before-verb question-word-in-place
      forms: कौन → किसका, किसे
    asking-where-when:
      name: कहाँ और कब पूछना
      shape:
        - S कहाँ V ?
        - S कब V ?
      notes: question-word-before-verb question-word-in-place
  sentences:
    asking-what-who.1:
      say: S [ तुम=you ] | O क्या=what@question-word-before-verb | V पढ़ती=study हो=AUXILIARY ?
      also: O V S
      not: क्या > कौन @word-for-this-sense(क्या,कौन) / किस @word-for-this-sense(क्या,किस) / क्या को @word-not-needed(को)
    asking-what-who.2:
      say: S आपका=your:आपका नाम=name | C क्या=what@question-word-before-verb | V है=be ?
      also:
        - आपका क्या नाम है?
        - C V S
        - क्या नाम है आपका?
      not: क्या है > कौन है @word-for-this-sense(क्या,कौन) / किस है @word-for-this-sense(क्या,किस) / क्या हो @verb-agrees
    asking-what-who.3:
      say: S वह=that लंबी=tall महिला=woman | C कौन=who@question-word-before-verb | V है=be ?
      also: C V S
      not: कौन > किस / किसे / किसने @form-needed(NOMINATIVE)
    asking-what-who.4:
      say: S इस=this+OBLIQUE शब्द=word का=of मतलब=meaning:मतलब>mean | C क्या=what@question-word-before-verb | V है=be>mean ?
      also:
        - इस शब्द का क्या मतलब है?
        - C V S
        - क्या मतलब है इस शब्द का?
    asking-what-who.5:
      say: E किसके=whose>who पास=near@have-as-existence(के_पास) | S [ कोई=any ] सवाल=question | V है=be>have ?
      also: सवाल किसके पास है?
      not: किसके > कौन / कौन के @form-of-word(कौन,किसके) / किसकी @word-never-changes(के_पास)
    asking-where-when.1:
      say: S [ तुम=you ] | P कहाँ=where@question-word-before-verb | V रहती=live हो=AUXILIARY ?
      also:
        - P V S
        - तुम रहती कहाँ हो?
      not: कहाँ रहती > कहाँ में रहती @word-not-needed(में) / जहाँ रहती @word-for-this-sense(कहाँ,जहाँ) / कहाँ रहता @verb-agrees
    asking-where-when.2:
      say: S पार्टी=party | T कब=when@question-word-before-verb | V शुरू=start:शुरू_होना होती=be है=AUXILIARY ?
      also:
        - T V S
        - पार्टी शुरू कब होती है?
      not: कब > जब @word-for-this-sense(कब,जब) / कब को @word-not-needed(को) / कब में @word-not-needed(में)
    asking-where-when.3:
      say: S शौचालय=restroom | P कहाँ=where@question-word-before-verb | V है=be ?
      also: P V S
      not: कहाँ > जहाँ @word-for-this-sense(कहाँ,जहाँ) / कहाँ में @word-not-needed(में) / क्या कहाँ @word-not-needed(क्या)
    asking-where-when.4:
      say: S लाइब्रेरी=library | T कब=when@question-word-before-verb | V बंद=close:बंद_होना होती=be है=AUXILIARY ?
      also:
        - T V S
        - लाइब्रेरी बंद कब होती है?
    asking-where-when.5:
      say: S हमारे=our मेहमान=guest | P कहाँ=where@question-word-before-verb | V हैं=be ?
      also: P V S
    story.1:
      say: S लियो=leo | P ट्रेन=train में=in>on | M एक=INDEFINITE महिला=woman से=with:से | V बात=talk करता=do है=AUXILIARY ।
    story.2:
      say: S आप=you:आप | P कहाँ=where | V काम=work करती=do हैं=AUXILIARY ?
    story.3:
      say: S मैं=i | P पुराने=old पुल=bridge के_पास=near | Pb एक=INDEFINITE दफ़्तर=office में=in | V काम=work करती=do हूँ=AUXILIARY ।
    story.4:
      say: S मेरी=my छोटी_बहन=younger-sister भी=also | P वहीं=there+EMPHASIS | V काम=work करती=do है=AUXILIARY , | L2 और=and | S2 उसकी=her बॉस=boss | C2 बहुत=very सख्त=strict | V2 है=be !
      clauses: 2=main
    story.5:
      say: S आपकी=your:आपका छोटी_बहन=younger-sister का=of नाम=name | C क्या=what | V है=be ?
    story.6:
      say: S उसका=her नाम=name | C मिया=mia | V है=be ।
    story.7:
      say: S मैं=i ही=EMPHASIS | C उसकी=her बहुत=very सख्त=strict बॉस=boss | V हूँ=be ।
  questions:
    - दफ़्तर कहाँ है? | पुल के पास। | लाइब्रेरी के पास। | होटल के पास।
    - ट्रेन वाली महिला कौन है? | मिया की बॉस। | मिया की डॉक्टर। | मिया की पड़ोसन।

in-town:
  title: शहर में
  patterns:
    going-and-coming:
      name: कहीं जाना और कहीं से आना
      shape:
        - S P जाता है
        - S P से आता है
      notes: place-before-verb source-marker(से) destination-marker(तक)
    giving-instructions:
      name: निर्देश देना
      shape:
        - O V+ओ
        - O V+इए
        - O मत V+ओ
        - O मत V+ना
      notes: command-form polite-ending(इए) negative-command-with(मत)
      forms:
        - तुम → देखो, खोलो
        - आप → देखिए, खोलिए
        - करना → करो, कीजिए
  sentences:
    going-and-coming.1:
      say: S टॉम=tom | P बाज़ार=market@place-before-verb | V जाता=go है=AUXILIARY ।
      also: P S V
      not: बाज़ार जाता > बाज़ार का जाता @word-not-needed(का) / बाज़ार जाती @verb-agrees-gender / बाज़ार जाना @present-for-habit
    going-and-coming.2:
      say: S यह=this ट्रेन=train | P पेरिस=paris से=from@source-marker(से) | V आती=come है=AUXILIARY ।
      also: P S V
      not: पेरिस से > से पेरिस @word-after-noun(से) / पेरिस का / पेरिस ने @source-marker(से)
    going-and-coming.3:
      say: X [ क्या=QUESTION ] | S यह=this बस=bus | P एयरपोर्ट=airport@place-before-verb | V जाती=go है=AUXILIARY ?
      also:
        - (S X P V / S P V X)
        - X P S V
    going-and-coming.4:
      say: S हम=we | T शनिवार=saturday को=on:को | P समुद्र_तट=beach [ पर=on>to@destination-marker(पर) ] | V जाते=go हैं=AUXILIARY ।
      also: (S T P) V
    going-and-coming.5:
      say: S मैं=i | P स्टेशन=station से=from@source-marker(से) | Pb दफ़्तर=office [ तक=to:तक@destination-marker(तक) ] | M पैदल=walk | V जाती=go>walk हूँ=AUXILIARY ।
      also:
        - (P Pb S M / P S Pb M / S P M Pb / S M P Pb / P S M Pb) V
        - P Pb M S V
        - मैं स्टेशन से दफ़्तर को पैदल जाती हूँ।
      not: स्टेशन से > से स्टेशन @word-after-noun(से) / स्टेशन को / स्टेशन ने @source-marker(से)
    giving-instructions.1:
      say: X [ कृपया=please ] | O दरवाज़ा=door | V खोलिए=open+IMPERATIVE+POLITE@command-form ।
      also: (O X V / O V , X)
      not: खोलिए > खोल @form-matches-listener / खोलता @command-form / खुलिए @transitive-pair(खुलना,खोलना)
    giving-instructions.2:
      say: P नुक्कड़=corner पर=at | Pb दाएँ=right-direction | V मुड़िए=turn+IMPERATIVE+POLITE@command-form ।
      not: मुड़िए > मुड़ो / मुड़ @form-matches-listener / मुड़ता @command-form
    giving-instructions.3:
      say: O नक्शा=map | V देखो=look+IMPERATIVE+FAMILIAR@command-form ।
      not: देखो > देखता / देखते @command-form / पर देखो @verb-takes-direct-object(देखना)
    giving-instructions.4:
      say: O [ अपना=own>your@own-possessive(अपना) ] टिकट=ticket | X मत=not:मत@negative-command-with(मत) | V भूलना=forget+IMPERATIVE !
      also: O V X
      not: मत भूलना > मत भूलता / मत भूलते / मत भूला @command-form
    giving-instructions.5:
      say: X [ कृपया=please ] | P यहाँ=here | V इंतज़ार=wait कीजिए=do+IMPERATIVE+POLITE@command-form ।
      also:
        - (P X V / P V , X)
        - कृपया इंतज़ार यहाँ कीजिए।
    story.1:
      say: S मिया=mia | M टॉम=tom के=of कुत्ते=dog के_साथ=with | P पार्क=park | V जाती=go है=AUXILIARY ।
    story.2:
      say: S वह=she | O घर=home का=of रास्ता=way-route | V भूल=forget जाती=AUXILIARY@compound-verb-nuance(जाना) है=AUXILIARY | L2 और=and | R2 टॉम=tom को=to | V2 फ़ोन=call करती=do है=AUXILIARY ।
      clauses: 2=main
    story.3:
      say: V चिंता=worry मत=not:मत करो=do+IMPERATIVE , | P2 कुत्ते=dog के_पीछे=behind | V2 चलो=walk:चलना+IMPERATIVE>follow ।
      clauses: 2=main
    story.4:
      say: S कुत्ता=dog | P पार्क=park से=from | Pb बाज़ार=market तक=to:तक | V दौड़ता=run है=AUXILIARY ।
    story.5:
      say: P वहाँ=there | S कुत्ता=dog | V बैठ=sit जाता=AUXILIARY है=AUXILIARY | L2 और=and | O2 एक=INDEFINITE बड़ी=big हड्डी=bone को=OBJECT | V2 देखता=look है=AUXILIARY ।
      clauses: 2=main
    story.6:
      say: S मिया=mia | T दस=ten मिनट=minute | V इंतज़ार=wait करती=do है=AUXILIARY | L2 और=and | T2 फिर=then | O2 हड्डी=bone | V2 खरीद=buy लेती=AUXILIARY है=AUXILIARY ।
      clauses: 2=main
    story.7:
      say: T अब=now | E कुत्ते=dog को=DATIVE | S घर=home का=of रास्ता=way-route | V याद=remember:याद_आना आ=come जाता=AUXILIARY है=AUXILIARY !
  questions:
    - कुत्ता दौड़कर कहाँ जाता है? | बाज़ार। | स्टेशन। | समुद्र तट पर।
    - मिया क्या खरीदती है? | हड्डी। | नक्शा। | टिकट।

free-time:
  title: खाली समय
  patterns:
    being-able:
      name: बताना कि आप क्या कर सकते हैं
      shape:
        - S V सकता है
        - E को V+ना आता है
      notes: ability-with(सकना) verb-form-before(सकना,STEM) skill-or-possibility(आना,सकना)
      forms: तैरना → तैर सकता हूँ
    how-often:
      name: बताना कि कितनी बार
      shape: S अक्सर O V+ता है
      notes: frequency-before-verb present-for-habit
  sentences:
    being-able.1:
      say: S मैं=i | V तैर=swim+STEM | Vb सकता=can@ability-with(सकना) हूँ=AUXILIARY ।
      not: तैर > तैरना / तैरता / तैरने @verb-form-before(सकना,STEM)
    being-able.2:
      say: S उमर=omar | O गिटार=guitar | V बजा=play-music+STEM | Vb सकता=can@ability-with(सकना) है=AUXILIARY ।
      also: O S V Vb
      not: बजा > बजाना / बजाता @verb-form-before(सकना,STEM) / खेल @word-for-this-sense(बजाना,खेलना)
    being-able.3:
      say: X [ क्या=QUESTION ] | E तुम्हें=you+DATIVE | S नाचना=dance+INFINITIVE | V आता=come>can@skill-or-possibility(आना,सकना) है=AUXILIARY ?
      also:
        - (E X S V / (E S) V X)
        - X S E V
      not: नाचना > नाचता / नाचते / नाचो @form-needed(INFINITIVE)
    being-able.4:
      say: S मेरे=my पिता=father | V गा=sing+STEM | X@negation-before-denied नहीं=not | Vb सकते=can+HONORIFIC@ability-with(सकना) ।
      also: S X V Vb
    being-able.5:
      say: S हम=we | T कल=tomorrow | V आ=come+STEM | Vb सकते=can@ability-with(सकना) हैं=AUXILIARY ।
      also: T S V Vb
      not: आ सकते > आना सकते / आने सकते @verb-form-before(सकना,STEM) / आ सकता @verb-agrees
    how-often.1:
      say: S लियो=leo | T अक्सर=often | V सफ़र=travel करता=do@present-for-habit है=AUXILIARY ।
      also:
        - T S V
        - लियो सफ़र अक्सर करता है।
      not: करता > कर / करना @present-for-habit / करती @verb-agrees-gender
    how-often.2:
      say: S मैं=i | T हर=every@word-before-noun(हर) दिन=day | V पढ़ती=read हूँ=AUXILIARY ।
      also: T S V
      not: हर दिन > दिन हर @word-before-noun(हर) / हर दिनों @number-takes-form(हर,SINGULAR) / हर दिन पर @word-not-needed(पर)
    how-often.3:
      say: S हम=we | T कभी-कभी=sometimes@doubling | O पुरानी=old फ़िल्में=movie+PLURAL | V देखते=watch हैं=AUXILIARY ।
      also: (S T O) V
    how-often.4:
      say: S वह=she | P गाड़ी=car में=in | T हमेशा=always | O संगीत=music | V सुनती=listen@present-for-habit है=AUXILIARY ।
      also: (S P T O) V
    how-often.5:
      say: S वे=they | T हफ़्ते=week में=in>every@postposition-takes-case(में,OBLIQUE) एक_बार=once | O टेनिस=tennis | V खेलती=play हैं=AUXILIARY ।
      also:
        - (S T O) V
        - हफ़्ते में वे एक बार टेनिस खेलती हैं।
        - वे हफ़्ते में टेनिस एक बार खेलती हैं।
      not: हफ़्ते में > हफ़्ता में @postposition-takes-case(में,OBLIQUE) / में हफ़्ते @word-after-noun(में) / हफ़्ते @word-needed(में)
    story.1:
      say: S नीना=nina | T अक्सर=often | P नदी=river पर=at>to | V जाती=go है=AUXILIARY , | L2 लेकिन=but | E2 उसे=she+DATIVE | S2 तैरना=swim | X2 नहीं=not | V2 आता=come>can ।
      clauses: 2=main
    story.2:
      say: S सिल्वा_जी=mr-silva | T हर=every सुबह=morning | P वहाँ=there | V तैरते=swim हैं=AUXILIARY ।
    story.3:
      say: X क्या=QUESTION | S आप=you:आप | R मुझे=i+DATIVE | V सिखा=teach+STEM | Vb सकते=can हैं=AUXILIARY ?
    story.4:
      say: X हाँ=yes , | L लेकिन=but | E मुझे=i+DATIVE भी=also | S मदद=help-noun | V चाहिए=need:चाहिए , | E2 मुझे=i+DATIVE | S2 तस्वीरें=photo भेजना=send | X2 नहीं=not | V2 आता=come>can ।
      clauses: 2=main
    story.5:
      say: S वे=they | T हर=every शनिवार=saturday | M साथ_में=together | V अभ्यास=practice-verb करते=do हैं=AUXILIARY ।
    story.6:
      say: T अब=now | S नीना=nina | V तैर=swim+STEM | Vb सकती=can है=AUXILIARY ।
    story.7:
      say: L और=and | S सिल्वा_जी=mr-silva | T हर=every दिन=day | O अपनी=own>his बिल्ली=cat की=of बीस=twenty तस्वीरें=photo | V भेजते=send हैं=AUXILIARY !
  questions:
    - नीना और सिल्वा जी साथ में कब-कब अभ्यास करते हैं? | हर शनिवार। | हर सुबह। | हर रविवार।
    - सिल्वा जी की तस्वीरों में क्या होता है? | उनकी बिल्ली। | उनका बगीचा। | नदी।
