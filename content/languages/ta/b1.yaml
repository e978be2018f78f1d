people-and-things:
  title: மனிதர்களும் பொருட்களும்
  patterns:
    one-who-does:
      name: செய்யும் செயலை வைத்து விவரித்தல்
      shape: O V+உம் S V
      notes: relative-before-noun relative-by-verb-form(-உம்)
      forms:
        - வசி → வசிக்கும் பெண்
        - போ → போகும் படகு
    thing-acted-on:
      name: செய்யப்பட்டதை வைத்து விவரித்தல்
      shape: S V+அ O V
      notes: relative-before-noun relative-by-verb-form(-அ)
      forms:
        - செய்தான் → செய்த கேக்
        - அனுப்பினீர்கள் → அனுப்பிய ஆவணம்
  sentences:
    one-who-does.1:
      say: O2 பழைய=old மோட்டார்_சைக்கிள்களைப்=motorcycle+PLURAL | V2 பழுதுபார்க்கும்=repair+ATTRIBUTIVE@relative-by-verb-form(-உம்) | O [ ஒரு=INDEFINITE ] மெக்கானிக்கை=mechanic | E எனக்குத்=i+DATIVE | V தெரியும்=know-person .
      clauses: 2=in-O
    one-who-does.2:
      say: P2 மாடியில்=upstairs | V2 வசிக்கும்=live+ATTRIBUTIVE@relative-by-verb-form(-உம்) | S பெண்=woman | C [ ஒரு=INDEFINITE ] கட்டடக்_கலைஞர்=architect .
      clauses: 2=in-S
      not: வசிக்கும் > வசிக்கிறாள் / வசிக்க / வசித்து @relative-by-verb-form(வசிக்கும்)
    one-who-does.3:
      say: P2 தீவுக்குப்=island+to | V2 போகும்=go+ATTRIBUTIVE@relative-by-verb-form(-உம்) | S பயணிகள்_படகு=ferry | C இதுதானா=this:இது+EMPHASIS+QUESTION ?
      clauses: 2=in-S
      also: C P2 V2 S
      not: போகும் > போகிறது / போய் / போ @relative-by-verb-form(போகும்)
    one-who-does.4:
      say: E எங்களுக்கு/எங்களுக்குத்=we+DATIVE | O2 இரண்டு=two மொழிகளைச்=language+PLURAL | M2 சரளமாகப்=fluently | V2 பேசும்=speak+ATTRIBUTIVE@relative-by-verb-form(-உம்) | S தன்னார்வலர்கள்=volunteer+PLURAL | V தேவை=need .
      clauses: 2=in-S
      also: இரண்டு மொழிகளைச் சரளமாகப் பேசும் தன்னார்வலர்கள் எங்களுக்குத் தேவை.
      not: பேசும் > பேசுகிறார்கள் / பேசி / பேசு @relative-by-verb-form(பேசும்)
    one-who-does.5:
      say: E [ என்=my ] பக்கத்து_வீட்டுக்காரர்களிடம்=neighbor+PLURAL+LOCATIVE | T2 இரவு=night முழுவதும்=throughout>all | V2 குரைக்கும்=bark+ATTRIBUTIVE@relative-by-verb-form(-உம்) | S [ ஒரு=INDEFINITE ] நாய்க்குட்டி=puppy | V இருக்கிறது=exist>have .
      clauses: 2=in-S
      also: T2 V2 S E V
    thing-acted-on.1:
      say: S2 டாம்=tom | V2 செய்த=make+ATTRIBUTIVE>bake@relative-by-verb-form(-அ) | S பை_கேக்=pie | C சுவையாக=delicious | V இருக்கிறது=be .
      clauses: 2=in-S
      not: செய்த > செய்தான் / செய்து / செய்ய @relative-by-verb-form(செய்த)
    thing-acted-on.2:
      say: S2 நீங்கள்=you:நீங்கள் | V2 அனுப்பிய=send+ATTRIBUTIVE@relative-by-verb-form(-அ) | O ஆவணத்தை/ஆவணத்தைத்=document | E என்னால்=i+by | V திறக்க=open முடியவில்லை=can+not .
      clauses: 2=in-O
      also:
        - என்னால் நீங்கள் அனுப்பிய ஆவணத்தைத் திறக்க முடியவில்லை.
        - நீங்கள் அனுப்பிய ஆவணத்தைத் திறக்க முடியவில்லை.
      not: அனுப்பிய > அனுப்பினீர்கள் / அனுப்பி / அனுப்ப @relative-by-verb-form(அனுப்பிய)
    thing-acted-on.3:
      say: S2 உமர்=omar | R2 [ தனக்குக்=self+to>she ] | V2 கொடுத்த=give+ATTRIBUTIVE@relative-by-verb-form(-அ) | O நெக்லஸை=necklace | S சாரா=sara | V அணிந்திருக்கிறாள்=wear .
      clauses: 2=in-O
      also: S , S2 R2 V2 O V
    thing-acted-on.4:
      say: S2 நாம்=we:நாம் | V2 வேலைக்கு_அமர்த்திய=hire+ATTRIBUTIVE@relative-by-verb-form(-அ) | S கணக்காளர்=accountant | C மிகவும்=very நம்பகமானவர்=reliable .
      clauses: 2=in-S
    thing-acted-on.5:
      say: S2 நீ=you | V2 வாங்கிய=buy+ATTRIBUTIVE@relative-by-verb-form(-அ) | S நினைவுப்_பொருட்கள்=souvenir+PLURAL | P எங்கே=where ?
      clauses: 2=in-S
      also: P S2 V2 S
      not: வாங்கிய > வாங்கினாய் / வாங்கி / வாங்கு @relative-by-verb-form(வாங்கிய)
    story.1:
      say: T2 கடந்த=last-previous குளிர்காலத்தில்=winter+in | V2 பின்னிய=knit | O கையுறைகளை=glove+PLURAL | E மியாவால்=mia+by | V கண்டுபிடிக்க=find முடியவில்லை=can+not .
      clauses: 2=in-O
    story.2:
      say: O2 எல்லாவற்றையும்=everything | V2 கவனிக்கும்=notice | R பக்கத்து_வீட்டுக்காரர்=neighbor திரு._சில்வாவிடம்=mr-silva | S அவள்=she | V கேட்கிறாள்=ask .
      clauses: 2=in-R
    story.3:
      say: O2 மென்மையான=soft , கதகதப்பான=warm பொருட்களைத்=thing+PLURAL | V2 திருடும்=steal | O ஒரு=INDEFINITE திருடியை=thief:திருடி | E எனக்குத்=i+DATIVE | V தெரியும்=know-person .
      clauses: 2=in-O
    story.4:
      say: P அவருடைய=his:அவருடைய நிலவறையில்=basement+in | S மூன்று=three சின்னஞ்சிறு=tiny பூனைக்குட்டிகள்=kitten+PLURAL | Pb கையுறைகளின்=glove+PLURAL மேல்=on | V தூங்கிக்கொண்டிருக்கின்றன=sleep .
    story.5:
      say: S மியா=mia | O2 அவற்றின்=their:அவற்றின் அம்மாவை=mother | V2 மன்னித்து=forgive+CONVERB , | R அதற்கு=it+to>she | O ஒரு=INDEFINITE மஃப்ளரையும்=scarf+also | V கொண்டுவருகிறாள்=bring .
  questions:
    - கையுறைகள் எங்கே இருக்கின்றன? | நிலவறையில். | தோட்டத்தில். | கட்டிலின் அடியில்.
    - அம்மாப் பூனைக்கு மியா என்ன கொண்டுவருகிறாள்? | மஃப்ளர். | கொஞ்சம் பால். | தலையணை.

arrangements:
  title: ஏற்பாடுகள்
  patterns:
    real-condition:
      name: நிபந்தனையுடன் சொல்லுதல்
      shape: S V+ஆல் , S V
      notes: condition-with(-ஆல்) clause-before-main
      forms:
        - செய்தேன் → செய்தால்
        - கிடைத்தது → கிடைத்தால்
        - பொருந்தாது → பொருந்தாவிட்டால்
    exception-or-requirement:
      name: ஒரே விதிவிலக்கையோ தேவையையோ சொல்லுதல்
      shape:
        - V+ஆல் தவிர , S V
        - V+உம் வரை , S V
      notes: unless-with(தவிர) verb-form-before(தவிர,CONDITIONAL) as-long-as-with(வரை)
  sentences:
    real-condition.1:
      say: T2 நாளை=tomorrow | V2 மழை_பெய்தால்=rain-verb+if@condition-with(-ஆல்) , | S [ நாம்=we:நாம் ] | O பிக்னிக்கை=picnic | V ரத்துசெய்வோம்=cancel .
      also: (T2-V2 S O) V
      not: மழை_பெய்தால் > மழை_பெய்ததால் / மழை_பெய்த / மழை_பெய் @condition-with(-ஆல்)
    real-condition.2:
      say: S2 [ நீங்கள்=you:நீங்கள் ] | T2 இன்று=today | V2 பதிவுசெய்தால்=register+if@condition-with(-ஆல்) , | E [ உங்களுக்குத்=you:நீங்கள்+DATIVE ] | S தள்ளுபடி=discount | V கிடைக்கும்=get:கிடை .
      also: T2 S2 V2 , E S V
    real-condition.3:
      say: S2 வலி=pain | V2 அதிகமானால்=more+become+if>bad+become+if@condition-with(-ஆல்) , | T உடனே=immediately | R [ எனக்கு=i+to ] | V போன்_செய்யுங்கள்=call+IMPERATIVE .
      also: S2 V2 , R T V
      not: அதிகமானால் > அதிகமான / அதிகமாகி / அதிகமாகால் @condition-with(அதிகமானால்)
    real-condition.4:
      say: E2 லியோவுக்கு/லியோவுக்குக்=leo+DATIVE | S2 விசா=visa | V2 கிடைத்தால்=get:கிடை+if@condition-with(-ஆல்) , | S [ அவன்=he ] | P இந்தியாவுக்குப்=india+to | V பறப்பான்=fly .
      also: விசா லியோவுக்குக் கிடைத்தால், அவன் இந்தியாவுக்குப் பறப்பான்.
      not: கிடைத்தால் > கிடைக்கால் / கிடைத்த / கிடைக்கும் @condition-with(கிடைத்தால்)
    real-condition.5:
      say: S2 செருப்பு=sandal | V2 பொருந்தாவிட்டால்=fit+not+if@condition-with(-ஆல்) , | E [ எனக்குப்=i+DATIVE ] | S பணம்=money>refund | V திரும்பக்=back கிடைக்குமா=get:கிடை+QUESTION ?
      also: S2 E V2 , S V
    exception-or-requirement.1:
      say: C2 அவசரமாக=urgent | V2 இருந்தால்=be+CONDITIONAL | L2 தவிர=unless@unless-with(தவிர) , | S [ நான்=i ] | R [ உனக்கு=you+to ] | V போன்_செய்ய=call மாட்டேன்=not:மாட்டேன்+FUTURE@negative-verb(மாட்டேன்) .
      also: (C2-V2-L2 S R) V
      not: இருந்தால் > இருக்கிறது / இருக்க / இருந்து @verb-form-before(தவிர,CONDITIONAL)
    exception-or-requirement.2:
      say: S2 [ நீ=you ] | M2 கவனமாக=carefully | V2 ஓட்டும்=drive | L2 வரை=as-long-as@as-long-as-with(வரை) , | O என்=my வேனை=van | V எடுத்துக்கொள்ளலாம்=take+may-allowed>borrow+may-allowed .
      also: M2 V2 L2 , (S2 O) V
      not: ஓட்டும் > ஓட்டுகிறாய் / ஓட்ட / ஓட்டி @verb-form-before(வரை,ATTRIBUTIVE)
    exception-or-requirement.3:
      say: O2 முன்பதிவு=reservation | V2 செய்திருந்தால்=do+CONDITIONAL>have | L2 தவிர=unless@unless-with(தவிர) , | E [ நமக்கு/நமக்குக்=we:நாம்+DATIVE ] | S மேசை=table | V கிடைக்காது=get:கிடை+not .
      also:
        - E O2 V2 L2 S V / (E S) O2 V2 L2 V
        - முன்பதிவு செய்திருந்தால் தவிர, மேசை நமக்குக் கிடைக்காது.
    exception-or-requirement.4:
      say: C2 சுத்தமாக=clean | V2 இருக்கும்=be | L2 வரை=as-long-as@as-long-as-with(வரை) , | S எந்த=any விடுதியானாலும்=hostel+even-if | C பரவாயில்லை=fine-acceptable .
      also: S C2 V2 L2 C / S C , C2 V2 L2
    exception-or-requirement.5:
      say: S2 புயல்=storm | V2 வந்தால்=come+CONDITIONAL>exist | L2 தவிர=unless@unless-with(தவிர) , | S இசைக்குழு=orchestra | P திறந்தவெளியில்=outdoors | V வாசிக்கும்=play-music .
      also: S2 V2 L2 , P S V / S , S2 V2 L2 , P V
      not: வந்தால் > வருகிறது / வர / வந்து @verb-form-before(தவிர,CONDITIONAL)
    story.1:
      say: T2 சனிக்கிழமை=saturday | S2 நீ=you | V2 குழந்தையைப்_பார்த்துக்கொண்டால்=babysit+if , | S நான்=i | R உனக்கு=you+to | O இரவு_உணவு=dinner | V சமைத்துத்=cook தருகிறேன்=give:தா .
    story.2:
      say: S2 அவனுடைய=his மோசமான=horrible முட்டைக்கோஸ்=cabbage சூப்=soup | T2 இன்னும்=still | V2 நினைவிருப்பதால்=remember+because | S நீனா=nina | V தயங்குகிறாள்=hesitate .
    story.3:
      say: S2 நீ=you | V2 உதவாவிட்டால்=help+not+if>help+unless , | S சாராவும்=sara+and நானும்=i+and | O ஜாஸ்=jazz இசை_நிகழ்ச்சியைத்=concert | V தவறவிடுவோம்=miss-event .
    story.4:
      say: V3 சமைக்க=cook மாட்டேன்=not:மாட்டேன் | L3 என்று=QUOTATIVE | S2 நீ=you | V2 வாக்களித்தால்=promise+if>promise+as-long-as | S நான்=i | V வருகிறேன்=come !
      clauses: 3=O2
    story.5:
      say: T சனிக்கிழமை=saturday | S உமர்=omar | O பீட்சா=pizza | V ஆர்டர்_செய்கிறான்=order ; | S2 அவனுடைய=his மகள்=daughter | R2 நீனாவுக்கு=nina+to | M2 மனமார=warmly | V2 நன்றி_சொல்கிறாள்=thank .
      clauses: 2=main
  questions:
    - உமரும் சாராவும் எங்கே போக விரும்புகிறார்கள்? | இசை நிகழ்ச்சிக்கு. | திருமணத்துக்கு. | உணவகத்துக்கு.
    - உமர் என்ன வாக்களிக்க வேண்டும்? | சமைக்க மாட்டேன் என்று. | தாமதமாக வர மாட்டேன் என்று. | பாட மாட்டேன் என்று.

what-happened:
  title: என்ன நடந்தது
  patterns:
    background-and-event:
      name: ஒன்று நடந்தபோது நடந்துகொண்டிருந்தது
      shape: S V+போது , S V+கொண்டிருந்தேன்
      notes: progressive-with(-கொண்டிரு) when-with(-போது)
      forms:
        - செய்தேன் → செய்துகொண்டிருந்தேன்
        - தூங்கு → தூங்கிக்கொண்டிருந்தபோது
    before-after-doing:
      name: ஒரு செயலுக்கு முன்னும் பின்னும்
      shape:
        - V+அதற்கு முன் , S V
        - V+அ பிறகு , S V
      notes: before-with(முன்) after-with(பிறகு) verb-form-before(பிறகு,ATTRIBUTIVE)
      forms:
        - போ → போவதற்கு முன்
        - போ → போன பிறகு
  sentences:
    background-and-event.1:
      say: S2 போன்=phone | V2 அடித்தபோது=ring-verb+when-link | S [ நான்=i ] | O [ ஒரு=INDEFINITE ] சட்டையை=shirt | V இஸ்திரி_செய்துகொண்டிருந்தேன்=iron-verb+PROGRESSIVE+PAST@progressive-with(-கொண்டிரு) .
      also: S S2 V2 O V / S2 V2 O S V
      not: இஸ்திரி_செய்துகொண்டிருந்தேன் > இஸ்திரி_செய்வேன் / இஸ்திரி_செய்கிறேன் @tense-matches-time / இஸ்திரி_செய்துகொண்டிருந்தான் @verb-agrees
    background-and-event.2:
      say: O2 டென்னிஸ்=tennis | V2 விளையாடிக்கொண்டிருந்தபோது=play+PROGRESSIVE+while@progressive-with(-கொண்டிரு) | S நீனா=nina | O [ தன்=her:தன் ] மணிக்கட்டைக்=wrist | V காயப்படுத்திக்கொண்டாள்=hurt-injure+REFLEXIVE .
      also: S O2 V2 O V
    background-and-event.3:
      say: S2 இன்ஜின்=engine | V2 நின்றபோது=stop+when-link | S [ நாங்கள்=we ] | O பாலத்தைக்=bridge | V கடந்துகொண்டிருந்தோம்=cross+PROGRESSIVE+PAST@progressive-with(-கொண்டிரு) .
      also: S S2 V2 O V
      not: கடந்துகொண்டிருந்தோம் > கடப்போம் / கடக்கிறோம் @tense-matches-time / கடக்கக்கொண்டிருந்தோம் @verb-form-before(-கொண்டிரு,CONVERB)
    background-and-event.4:
      say: S2 எல்லோரும்=everyone | V2 தூங்கிக்கொண்டிருந்தபோது=sleep+PROGRESSIVE+while@progressive-with(-கொண்டிரு) | S [ ஒரு=INDEFINITE ] திருடன்=burglar | P வீட்டுக்குள்=house+into | V நுழைந்தான்=enter .
      also: S2 V2 P S V / S , S2 V2 P V
    background-and-event.5:
      say: S2 வெடிச்சத்தம்=explosion:வெடிச்சத்தம் | V2 கேட்டபோது=hear+when-link | S [ நீங்கள்=you:நீங்கள் ] | O என்ன=what | V செய்துகொண்டிருந்தீர்கள்=do+PROGRESSIVE+PAST@progressive-with(-கொண்டிரு) ?
      also: S S2 V2 O V
      not: செய்துகொண்டிருந்தீர்கள் > செய்வீர்கள் / செய்கிறீர்கள் @tense-matches-time / செய்துகொண்டிருந்தான் @verb-agrees
    before-after-doing.1:
      say: O2 காயத்தைத்=wound | V2 தொடுவதற்கு=touch+VERBAL_NOUN+DATIVE | L2 முன்=before@before-with(முன்) | O [ உன்=your ] கைகளைக்=hand+PLURAL | V கழுவு=wash+IMPERATIVE .
      also: O O2 V2 L2 V
      not: தொடுவதற்கு > தொடுகிறாய் / தொட்ட / தொட்டு @before-with(-அதற்கு_முன்)
    before-after-doing.2:
      say: O2 [ தன்=her:தன் ] சூட்கேஸைப்=suitcase | V2 பிரித்த=unpack+ATTRIBUTIVE | L2 பிறகு=after@after-with(பிறகு) | S மியா=mia | O [ ஒரு=INDEFINITE ] குட்டித்=short:குட்டி தூக்கம்=nap | V போட்டாள்=put:போடு>take .
      also: S O2 V2 L2 O V
    before-after-doing.3:
      say: V2 மீன்பிடிக்கப்=fish-verb போவதற்கு=go+VERBAL_NOUN+DATIVE | L2 முன்=before@before-with(முன்) | S [ நான்=i ] | T எப்போதும்=always | O வானிலை_முன்னறிவிப்பைப்=forecast | V பார்ப்பேன்=see>check .
      also: (V2-L2 S T) O V
      not: போவதற்கு > போகிறேன் / போன / போய் @before-with(-அதற்கு_முன்)
    before-after-doing.4:
      say: S2 வெண்ணெய்=butter | V2 உருகிய=melt+ATTRIBUTIVE | L2 பிறகு=after@after-with(பிறகு) | O மற்ற=other பொருட்களைச்=ingredient+PLURAL | V சேர்=add+IMPERATIVE .
      not: உருகிய > உருக / உருகு / உருகுவதற்கு @verb-form-before(பிறகு,ATTRIBUTIVE)
    before-after-doing.5:
      say: V2 கையெழுத்திடுவதற்கு=sign+VERBAL_NOUN+DATIVE | L2 முன்=before@before-with(முன்) | S [ அவர்கள்=they ] | O ஒப்பந்தத்தைப்=agreement பற்றி=about | V விவாதித்தார்கள்=discuss .
      also: S V2 L2 O V / V2 L2 O S V / (S O) , V2 L2 V / O , V2 L2 S V
    story.1:
      say: M2 மியாவுடன்=mia+with | P2 விமான_நிலையத்தில்=airport+at | V2 காத்துக்கொண்டிருந்தபோது=wait+when-link | S லியோ=leo | O ஒரு=INDEFINITE பிரச்சினையைக்=problem | V கவனித்தான்=notice .
    story.2:
      say: P2 வீட்டிலிருந்து=home+from | V2 கிளம்புவதற்கு=leave | L2 முன்=before | O என்=my பாஸ்போர்ட்டைப்=passport | P பாதுகாப்பான=safe இடத்தில்=place+in | V வைத்தேன்=put+i , | L3 ஆனால்=but | P3@fragment-alone எங்கே=where ?
      clauses: 3=main
    story.3:
      say: O2 அவனுடைய=his எல்லாப்=all பைகளையும்=bag>luggage | V2 துழாவிய=search-through | L2 பிறகு=after , | S மியா=mia | V3 பெருமூச்சு_விட்டபடி=sigh+CONVERB | V உட்கார்ந்தாள்=sit-down .
    story.4:
      say: S2 லியோ=leo | R2 டாக்சிக்கு=taxi+to | V2 போன்_செய்துகொண்டிருந்தபோது=call+when-link | S அவள்=she | M திடீரென்று=suddenly | V சிரித்தாள்=laugh>giggle .
    story.5:
      say: P உன்=your இன்னொரு=other:இன்னொரு கையில்=hand+in | O என்ன=what | V வைத்திருக்கிறாய்=hold:வைத்திரு+you ?
  questions:
    - பாஸ்போர்ட் எங்கே இருந்தது? | லியோவின் கையில். | லியோவின் பையில். | லியோவின் வீட்டில்.
    - மியா சிரித்தபோது லியோ என்ன செய்துகொண்டிருந்தான்? | டாக்சிக்கு போன் செய்துகொண்டிருந்தான். | டிக்கெட் வாங்கிக்கொண்டிருந்தான். | சூட்கேஸைத் திறந்துகொண்டிருந்தான்.

goals:
  title: இலக்குகள்
  patterns:
    own-purpose:
      name: எதற்காகச் செய்கிறீர்கள் என்று சொல்லுதல்
      shape:
        - O V+அதற்காக S V
        - O V+அ S V
      notes: purpose-with(-அதற்காக) clause-before-main
      forms:
        - பார் → பார்ப்பதற்காக, பார்க்க
        - பெறு → பெறுவதற்காக, பெற
    purpose-for-others:
      name: பிறருக்காக ஒன்றைச் செய்தல்
      shape:
        - S V+அதற்காக S V
        - S V+உம்படி S V
        - S V+ஆமல் இருக்க S V
      notes: purpose-for-other-with(-உம்படி) purpose-for-other-with(-ஆமல்_இருக்க)
      forms:
        - புரி → புரியும்படி
        - விழு → விழாமல் இருக்க
  sentences:
    own-purpose.1:
      say: O2 [ ஓர்=INDEFINITE ] உணவகம்=restaurant | V2 திறப்பதற்காக/திறப்பதற்காகப்=open+so-that@purpose-with(-அதற்காக) | S டாம்=tom | O பணம்=money | V சேமிக்கிறான்=save-money .
      also: டாம் ஓர் உணவகம் திறப்பதற்காகப் பணம் சேமிக்கிறான்.
      not: திறப்பதற்காக > திறக்கிறான் / திறப்பதை / திற @purpose-with(-அதற்காக)
    own-purpose.2:
      say: O2 மன_அழுத்தத்தைக்=stress | V2 குறைப்பதற்காக=reduce+so-that@purpose-with(-அதற்காக) | S [ நான்=i ] | O யோகா=yoga | V செய்கிறேன்=do .
      also: S O2 V2 O V
    own-purpose.3:
      say: O2 உதவித்தொகை=scholarship | V2 பெறுவதற்காக/பெறுவதற்காகக்=get+so-that@purpose-with(-அதற்காக) | S நீனா=nina | M கஷ்டப்பட்டுப்=hard-adv | V படிக்கிறாள்=study .
      also: நீனா உதவித்தொகை பெறுவதற்காகக் கஷ்டப்பட்டுப் படிக்கிறாள்.
      not: பெறுவதற்காக > பெறு / பெறுவதை / பெறுக்காக @purpose-with(-அதற்காக)
    own-purpose.4:
      say: O2 சூரிய_உதயத்தைப்=sunrise | V2 பார்ப்பதற்காக=watch+so-that@purpose-with(-அதற்காக) , | S [ நாங்கள்=we ] | P குன்றில்=hill+on | V ஏறினோம்=climb .
      also: S , O2 V2 , P V / O2 V2 , P S V
      not: பார்ப்பதற்காக > பார் / பார்ப்பதை / பார்க்காக @purpose-with(-அதற்காக)
    own-purpose.5:
      say: O2 கட்டணத்தை=payment | V2 உறுதிசெய்ய=confirm+INFINITIVE@purpose-with(-அ) , | O பச்சைப்=green பொத்தானை=button | V அழுத்துங்கள்=press+IMPERATIVE .
    purpose-for-others.1:
      say: S2 நான்=i | O2 எல்லாவற்றையும்=everything | V2 மொழிபெயர்க்க=translate+INFINITIVE | L2 வசதியாக=convenient>so-that@purpose-for-other-with(வசதியாக) | M மெதுவாகப்=slowly | V பேசுங்கள்=speak+IMPERATIVE .
      also: O2 S2 V2 L2 M V
    purpose-for-others.2:
      say: S2 சாரா=sara | V2 தூங்குவதற்காக=sleep+so-that@purpose-for-other-with(-அதற்காக) | S உமர்=omar | O திரைச்சீலைகளை=curtain+PLURAL | V மூடினான்=close .
      also: S2 V2 , O S V / S , S2 V2 , O V
      not: தூங்குவதற்காக > தூங்கு / தூங்குவதை / தூங்கி @purpose-for-other-with(-அதற்காக)
    purpose-for-others.3:
      say: S2 நீங்கள்=you:நீங்கள் | V2 விழாமல்=fall+not இருக்க=be+INFINITIVE>so-that@purpose-for-other-with(-ஆமல்_இருக்க) | S [ நான்=i ] | O ஏணியைப்=ladder | V பிடித்துக்கொள்கிறேன்=hold .
      also: S , S2 V2 O V
      not: விழாமல் > விழாத / விழவில்லை / விழாதீர்கள் @purpose-for-other-with(-ஆமல்_இருக்க)
    purpose-for-others.4:
      say: E2 குழந்தைகளுக்குக்=child+PLURAL+DATIVE | V2 கேட்காமல்=hear+not இருக்க=be+INFINITIVE>so-that@purpose-for-other-with(-ஆமல்_இருக்க) , | S [ நாங்கள்=we ] | V கிசுகிசுக்கிறோம்=whisper .
      also: S , E2 V2 , V
    purpose-for-others.5:
      say: E2 எல்லோருக்கும்=everyone+DATIVE | V2 புரியும்படி=understand+so-that:-உம்படி@purpose-for-other-with(-உம்படி) | S [ அவர்=she:அவர் ] | O [ ஒரு=INDEFINITE ] விளக்கப்படம்=diagram | V வரைந்தார்=draw .
      also: S (E2-V2 O) V
      not: புரியும்படி > புரிகிறதுபடி / புரியபடி / புரிந்துபடி @verb-form-before(-படி,ATTRIBUTIVE)
    story.1:
      say: R2 தன்=his:தன் புதிய=new உணவகத்துக்கு=restaurant+to | O2 உபகரணங்கள்=equipment | V2 வாங்குவதற்காக=buy+so-that | S டாம்=tom | O தன்=his:தன் வேனை=van | V விற்கிறான்=sell .
    story.2:
      say: T முதல்=first நாள்=day மாலை=evening , | P அந்தப்=that பகுதியில்=neighborhood+in | S மின்சாரம்=electricity | V இல்லை=exist+not .
    story.3:
      say: S2 டாம்=tom | V2 சமைப்பதற்காகத்=cook+so-that | S திரு._சில்வா=mr-silva | O மெழுகுவர்த்திகளைக்=candle+PLURAL | V கொண்டுவருகிறார்=bring .
    story.4:
      say: S தெருவில்=street+in வெளிச்சமாக=bright இருக்கும்=be ஒரே=only-adj ஜன்னல்=window , | T விரைவில்=soon | O ஆர்வமுள்ள=curious ஒரு=INDEFINITE கூட்டத்தை=crowd | V ஈர்க்கிறது=attract .
    story.5:
      say: T மறுநாள்=next:மறு+day மாலை=evening , | S டாமே=tom+EMPHASIS>tom+self | O விளக்குகளை=light-lamp+PLURAL | V அணைத்துவிடுகிறான்=turn-off .
  questions:
    - டாம் எதை விற்கிறான்? | தன் வேனை. | தன் அடுப்பை. | தன் வீட்டை.
    - மக்களை உணவகத்துக்கு ஈர்ப்பது எது? | ஜன்னலில் தெரியும் வெளிச்சம். | உணவின் வாசனை. | குறைந்த விலை.

passing-it-on:
  title: சொன்னதைச் சொல்லுதல்
  patterns:
    reporting-statements:
      name: ஒருவர் சொன்னதைத் தெரிவித்தல்
      shape:
        - S V என்று S சொன்னார்
        - S V+அதாக S சொன்னார்
      notes: that-clause-with(என்று) that-clause-with(-அதாக) reported-tense-stays
      forms:
        - நான் இருக்கிறேன் → தான் இருப்பதாக
    question-inside:
      name: வாக்கியத்துக்குள் கேள்வி
      shape:
        - S எங்கே V என்று V
        - S V+ஆ என்று V
      notes: indirect-question-with(என்று) content-before-verb
  sentences:
    reporting-statements.1:
      say: S2 [ தான்=self>she ] | V2 களைத்துப்போயிருப்பதாக/களைத்துப்போயிருப்பதாகச்=exhausted+be+that-clause:-அதாக@reported-tense-stays | S சாரா=sara | V சொன்னாள்=say .
      clauses: 2=O
      also: சாரா, தான் களைத்துப்போயிருப்பதாகச் சொன்னாள்.
    reporting-statements.2:
      say: P2 வாடகையில்=rent-noun+in | S2 மின்சாரமும்=electricity+also | V2 அடங்கும்=include | L2 என்று=that-clause@that-clause-with(என்று) | S வீட்டு_உரிமையாளர்=landlord | R என்னிடம்=i+to:-இடம் | V சொன்னார்=tell .
      clauses: 2=O
      also: ((P2 S2)-V2-L2 S R) V
      not: அடங்கும் என்று > என்று அடங்கும் @quotative-after-quote(என்று) / அடங்கும் என்றால் / அடங்கும் அது @that-clause-with(என்று)
    reporting-statements.3:
      say: E2 [ தனக்கு=self+DATIVE>she ] | S2 வேர்க்கடலை=peanut ஒவ்வாமை=allergic | V2 இருப்பதாக/இருப்பதாகச்=be+that-clause:-அதாக@that-clause-with(-அதாக) | S நீனா=nina | V சொல்கிறாள்=say .
      clauses: 2=O
      also: நீனா தனக்கு வேர்க்கடலை ஒவ்வாமை இருப்பதாகச் சொல்கிறாள்.
      not: இருப்பதாக > இருக்க / இருந்து / இருப்பதற்கு @that-clause-with(-அதாக)
    reporting-statements.4:
      say: S2 சாஸ்=sauce | C2 காரமாக=spicy | V2 இருக்காது=be+not@reported-tense-stays | L2 என்று=that-clause | S [ நீ=you ] | R [ என்னிடம்=i+to:-இடம் ] | V சொன்னாயே=tell+EMPHASIS !
      clauses: 2=O
      also: (S2-C2-V2-L2 S R) V
    reporting-statements.5:
      say: S2 விமானம்=flight | V2 தாமதமாகும்=late+become@reported-tense-stays | L2 என்று=that-clause | S விமான_நிறுவனம்=airline | V அறிவித்தது=announce .
      clauses: 2=O
      also: S , S2 V2 L2 V
      not: தாமதமாகும் என்று > என்று தாமதமாகும் @quotative-after-quote(என்று) / தாமதமாகும் என்றால் / தாமதமாகும் அது @that-clause-with(என்று)
    question-inside.1:
      say: S2 [ மிக=most ] அருகிலுள்ள=near-adj மருந்துக்கடை=pharmacy | P2 எங்கே=where | V2 [ இருக்கிறது=be ] | L2 என்று=QUOTATIVE@indirect-question-with(என்று) | E [ உங்களுக்குத்=you:நீங்கள்+DATIVE ] | V தெரியுமா=know+QUESTION ?
      clauses: 2=O
    question-inside.2:
      say: S2 டெலிவரி=delivery | C2 இலவசமா=free-of-charge+QUESTION | L2 என்று=QUOTATIVE>whether@indirect-question-with(என்று) | S மியா=mia | V கேட்டாள்=ask .
      clauses: 2=O
      also: S S2 C2 L2 V
      not: இலவசமா என்று > இலவசம் என்றால் / இலவசமா என்ற @indirect-question-with(-ஆ_என்று) / என்று இலவசமா @quotative-after-quote(என்று)
    question-inside.3:
      say: M2 காப்பீட்டுக்கு=insurance+for:-க்கு | S2 எவ்வளவு=how-much | V2 செலவாகும்=cost | L2 என்று=QUOTATIVE@indirect-question-with(என்று) | E [ எனக்கு=i+DATIVE ] | V நினைவில்லை=remember+not .
      clauses: 2=O
      also: E , M2 S2 V2 L2 V
      not: செலவாகும் என்று > செலவாகுமா என்று @word-not-needed(-ஆ) / செலவாகும் என்ற / செலவாகும் அந்த @indirect-question-with(என்று)
    question-inside.4:
      say: S2 சோதனை=experiment | M2 ஏன்=why | V2 தோல்வியடைந்தது=fail | L2 என்று=QUOTATIVE@indirect-question-with(என்று) | S பேராசிரியர்=professor | V விளக்கினார்=explain .
      clauses: 2=O
      also: ((S2 M2)-V2-L2 S) V
    question-inside.5:
      say: S2 என்=my பார்சல்=package | V2 வந்துவிட்டதா=come+QUESTION>arrive | L2 என்று=QUOTATIVE>whether@indirect-question-with(என்று) | V பார்க்க=see>check | Vb முடியுமா=can+QUESTION ?
      clauses: 2=O
      not: என்று > என்றால் / என்ற / அல்லது @indirect-question-with(-ஆ_என்று)
    story.1:
      say: S2 பிரபலமான=famous உணவு=food விமர்சகர்=critic ஒருவர்=one:ஒருவர் | T2 இன்றிரவு=tonight | V2 வருவதாக=come+that-clause:-அதாக | S லியோ=leo | R டாமிடம்=tom | V சொல்கிறான்=tell .
      clauses: 2=O
    story.2:
      say: S2 விமர்சகர்=critic | C2 யார்=who | L2 என்று=QUOTATIVE | E டாமுக்குத்=tom+DATIVE | V தெரியாது=know+not , | L3 அதனால்=so | E3 ஒவ்வொரு=every விருந்தினருக்கும்=guest+DATIVE | S3 இலவச=free-of-charge இனிப்பு=dessert | V3 கிடைக்கிறது=get:கிடை .
      clauses: 2=O 3=main
    story.3:
      say: T நள்ளிரவில்=midnight+at | S லியோ=leo | V2 போன்_செய்து=call+CONVERB , | S3 மாலைப்பொழுது=evening | M3 நன்றாகப்=well | V3 போனதா=go+QUESTION | L3 என்று=QUOTATIVE>whether | V கேட்கிறான்=ask .
      clauses: 3=O
    story.4:
      say: S எல்லோரும்=everyone | V மிகவும்=very மகிழ்ந்தார்கள்=delighted , | L2 ஆனால்=but | S2 விருந்தினர்களில்=guest+among:-இல் யார்=who>which | C2 அந்த=that விமர்சகர்=critic ?
      clauses: 2=main
    story.5:
      say: X மன்னித்துவிடு=sorry , | O தேதிகளைக்=date+PLURAL | V குழப்பிவிட்டேன்=confuse-mix-up+i ; | S2 விமர்சகர்=critic | T2 நாளைதான்=tomorrow+EMPHASIS | V2 வருகிறார்=come .
      clauses: 2=main
  questions:
    - டாம் ஒவ்வொரு விருந்தினருக்கும் என்ன கொடுக்கிறான்? | இனிப்பு. | காபி. | தள்ளுபடி.
    - லியோ ஏன் மன்னிப்புக் கேட்கிறான்? | தேதியைத் தவறாகச் சொல்லிவிட்டான். | பணம் கொடுக்க மறந்துவிட்டான். | டாமை எழுப்பிவிட்டான்.

at-work:
  title: வேலையிடத்தில்
  patterns:
    asking-someone-to:
      name: ஒருவரைச் செய்யச் சொல்லுதல்
      shape:
        - S R+இடம் O V+உம்படி V
        - S O+ஐ V+அச் சொன்னார்
      notes: ask-someone-with(-உம்படி) verb-form-before(சொல்,INFINITIVE)
      forms:
        - தயாரி → தயாரிக்கும்படி கேட்டார்
        - தயாரி → தயாரிக்கச் சொன்னார்
    how-long-since:
      name: எவ்வளவு காலம், எப்போதிலிருந்து
      shape:
        - S T+ஆக V
        - S T முதல் V
      notes: duration-with(-ஆக) since-with(முதல்) present-for-continuing
      forms:
        - ஆறு ஆண்டுகள் → ஆறு ஆண்டுகளாக
        - மூடியது → மூடியதிலிருந்து
  sentences:
    asking-someone-to.1:
      say: S திருமதி_நோவாக்=ms-novak | R மியாவிடம்=mia+to:-இடம் | O2 [ ஒரு=INDEFINITE ] விளக்கக்காட்சி=presentation | V2 தயாரிக்கும்படி=prepare@ask-someone-with(-உம்படி) | V கேட்டுக்கொண்டார்=ask-request .
      clauses: 2=O
      also: (S R O2-V2) V
      not: தயாரிக்கும்படி > தயாரிக்கும் / தயாரித்து / தயாரிக்கிறாள் @ask-someone-with(-உம்படி)
    asking-someone-to.2:
      say: S [ என்=my ] மேலதிகாரி=boss | O என்னை=i+ACCUSATIVE | O2 இணையதளத்தைப்=website | V2 புதுப்பிக்கச்=update+INFINITIVE@ask-someone-with(-அ) | V சொன்னார்=tell-instruct .
      clauses: 2=C
      also: O S O2 V2 V
      not: புதுப்பிக்கச் > புதுப்பி / புதுப்பிக்கும் / புதுப்பித்த @verb-form-before(சொல்,INFINITIVE)
    asking-someone-to.3:
      say: S2 நான்=i | P2 கூட்டத்தில்=meeting+in | V2 கலந்துகொள்ள=attend வேண்டும்=should@ask-someone-with(வேண்டும்_என்று) | L2 என்று=QUOTATIVE | S [ நீங்கள்=you:நீங்கள் ] | V விரும்புகிறீர்களா=want:விரும்பு+QUESTION ?
      clauses: 2=O
      also: ((S2 P2)-V2-L2 S) V
    asking-someone-to.4:
      say: O2 தன்னை=self+ACCUSATIVE>he | V2 இடைமறிக்க=interrupt வேண்டாம்=not:வேண்டாம்@negative-command-with(வேண்டாம்) | L2 என்று=QUOTATIVE | S உமர்=omar | R [ தன்=his:தன் ] மாணவர்களிடம்=student+PLURAL | V சொன்னான்=tell-instruct .
      clauses: 2=O
      also: (O2-V2-L2 S R) V
      not: வேண்டாம் > அல்ல / இல்லாமல் / இல்லாத @negative-command-with(வேண்டாம்)
    asking-someone-to.5:
      say: X [ தயவுசெய்து=please ] | T2 திங்கட்கிழமை=monday | O2 சரக்கைக்=goods | V2 கொண்டுசேர்க்கும்படி=deliver@ask-someone-with(-உம்படி) | R அவர்களிடம்=they+to:-இடம் | V சொல்லுங்கள்=tell+IMPERATIVE>ask-request .
      clauses: 2=O
      also:
        - (X T2-O2-V2 R) V
        - (T2-O2-V2 R) V , X
    how-long-since.1:
      say: S சாரா=sara | T ஆறு=six ஆண்டுகளாக=year+for-duration@duration-with(-ஆக) | P இந்தக்=this கிளினிக்கில்=clinic+at | V வேலை_செய்கிறாள்=work@present-for-continuing .
      also: (S T P) V
      not: ஆண்டுகளாக > ஆண்டுகளுக்காக / ஆண்டுகளை / ஆண்டுகளால் @duration-with(-ஆக)
    how-long-since.2:
      say: S [ நீங்கள்=you:நீங்கள் ] | T எவ்வளவு_காலமாகப்=how-long@duration-with(-ஆக) | C பத்திரிகையாளராக=journalist+as | V இருக்கிறீர்கள்=be@present-for-continuing ?
    how-long-since.3:
      say: S [ நாங்கள்=we ] | T செவ்வாய்க்கிழமை=tuesday முதல்=since@since-with(முதல்) | M உங்கள்=your:உங்கள் முடிவுக்காகக்=decision+for | V காத்திருக்கிறோம்=wait .
      also: T S M V
      not: செவ்வாய்க்கிழமை முதல் > செவ்வாய்க்கிழமையை முதல் / செவ்வாய்க்கிழமையின் முதல் / செவ்வாய்க்கிழமையாக @since-with(முதல்)
    how-long-since.4:
      say: S2 தொழிற்சாலை=factory | V2 மூடியதிலிருந்து=close+since:-இலிருந்து@since-with(-இலிருந்து) | S [ அவர்=he:அவர் ] | C வேலையில்லாமல்=unemployed | V இருக்கிறார்=be .
      also: S S2 V2 C V
    how-long-since.5:
      say: S [ நான்=i ] | T மூன்று=three மணி_நேரமாக=hour+for-duration@duration-with(-ஆக) | O இந்த=this முடிவுகளை=result+PLURAL | V ஆராய்ந்துகொண்டிருக்கிறேன்=analyze+PROGRESSIVE .
      also: (S T O) V
      not: மணி_நேரமாக > மணி_நேரத்துக்காக / மணி_நேரத்தை / மணி_நேரத்தால் @duration-with(-ஆக)
    story.1:
      say: R2 ஒரு=INDEFINITE பேக்கரிக்கு=bakery+for:-க்கு | O2 லோகோ=logo | V2 வடிவமைக்கும்படி=design-verb | S திருமதி_நோவாக்=ms-novak | R மியாவிடம்=mia | V கேட்டுக்கொள்கிறார்=ask-request .
      clauses: 2=O
    story.2:
      say: T திங்கட்கிழமை=monday முதல்=since | V வரைந்துகொண்டிருக்கிறேன்=draw+i , | S2 எல்லா=all>every யோசனைகளும்=idea+PLURAL | C2 வீண்=useless:வீண் !
      clauses: 2=main
    story.3:
      say: S திருமதி_நோவாக்=ms-novak | O பத்துச்=ten சித்திரங்களை=drawing+PLURAL | V நிராகரிக்கிறார்=reject , | L2 ஆனால்=but | O2 ஒரு=INDEFINITE சாதாரணப்=plain பழுப்பு=brown வட்டத்தை=circle | V2 உற்றுப்பார்க்கிறார்=stare .
      clauses: 2=main
    story.4:
      say: O2 இந்த=this அற்புதமான=magnificent பிஸ்கட்டை=cookie | S2 நீங்கள்=you:நீங்கள் | R2 பேக்கரிக்காரருக்கு=baker+to | V2 அனுப்ப=send வேண்டும்=should | L2 என்று=QUOTATIVE | V விரும்புகிறேன்=want:விரும்பு+i .
      clauses: 2=O
    story.5:
      say: S மியா=mia | V2 தலையசைத்துவிட்டு=nod+CONVERB , | O3 அந்தக்=that கறையை=mark | V3 ஏற்படுத்திய=cause>leave-behind | R காபிக்=coffee கோப்பைக்கு=cup+to | M ரகசியமாக=secretly | V நன்றி_சொல்கிறாள்=thank .
      clauses: 3=in-R
  questions:
    - யாருக்கு லோகோ தேவை? | பேக்கரிக்காரருக்கு. | மருத்துவருக்கு. | முடி திருத்துபவருக்கு.
    - பழுப்பு வட்டம் எதனால் வந்தது? | காபிக் கோப்பையால். | உடைந்த பேனாவால். | சாக்லேட் பிஸ்கட்டால்.

then-and-now:
  title: அன்றும் இன்றும்
  patterns:
    past-habits:
      name: பழைய பழக்கங்களைச் சொல்லுதல்
      shape:
        - முன்பெல்லாம் S O V
        - S O V+அது வழக்கம்
      notes: past-habit-with(முன்பெல்லாம்) past-habit-with(வழக்கம்)
      forms:
        - வாசி → முன்பெல்லாம் வாசிப்பேன்
        - நீந்து → நீந்துவது வழக்கம்
        - வடிவமை → வடிவமைத்துவந்தார்
    start-stop-become:
      name: தொடங்குதல், நிறுத்துதல், ஆகுதல்
      shape:
        - S V+அத் தொடங்கு
        - S V+அதை நிறுத்து
        - S C ஆகு
      notes: start-stop-with(தொடங்கு) start-stop-with(நிறுத்து) become-with(ஆகு)
  sentences:
    past-habits.1:
      say: T முன்பெல்லாம்=formerly@past-habit-with(முன்பெல்லாம்) | S [ நான்=i ] | Tb தினமும்=every+day:தினம் | O புல்லாங்குழல்=flute | V வாசிப்பேன்=play-music+HABITUAL .
      also: (T S Tb O) V
      not: வாசிப்பேன் > வாசிக்கிறேன் @tense-matches-time / வாசிக்கும் / வாசித்தான் @verb-agrees
    past-habits.2:
      say: S திரு._சில்வா=mr-silva | T [ முன்பு=formerly ] | O கப்பல்களுக்கான=ship+PLURAL+for இன்ஜின்களை=engine+PLURAL | V வடிவமைத்துவந்தார்=design-verb+HABITUAL+PAST@past-habit-with(-வந்தார்) .
      also: T S O V / S O T V / (T O) , S V / O , S T V
    past-habits.3:
      say: T முன்பெல்லாம்=formerly | S நாம்=we:நாம் | P அருவியின்=waterfall அருகில்=near | V நீந்துவது=swim+VERBAL_NOUN வழக்கம்=HABITUAL@past-habit-with(வழக்கம்) .
      also: (T S P) V
      not: நீந்துவது > நீந்து / நீந்தி / நீந்துகிறோம் @verb-form-before(வழக்கம்,VERBAL_NOUN)
    past-habits.4:
      say: T முன்பெல்லாம்=formerly@past-habit-with(முன்பெல்லாம்) | S [ நீங்கள்=you:நீங்கள் ] | O அஞ்சலட்டைகள்=postcard+PLURAL | V சேகரிப்பீர்களா=collect+HABITUAL+QUESTION ?
      also: (T S O) V
      not: சேகரிப்பீர்களா > சேகரிக்கிறீர்களா @tense-matches-time / சேகரிப்பாயா / சேகரிக்குமா @verb-agrees
    past-habits.5:
      say: T முன்பெல்லாம்=formerly@past-habit-with(முன்பெல்லாம்) | S என்=my பெற்றோர்=parent | O கதவைப்=door | V பூட்ட=lock மாட்டார்கள்=not:மாட்டேன்+HABITUAL .
      also: S T O V
    start-stop-become.1:
      say: S மியா=mia | P உடற்பயிற்சிக்_கூடத்துக்குப்=gym+to | V போகத்=go+INFINITIVE | Vb தொடங்கியிருக்கிறாள்=start+PERFECT@start-stop-with(தொடங்கு) .
      not: போகத் > போகிறாள் / போகும் / போ @verb-form-before(தொடங்கு,INFINITIVE)
    start-stop-become.2:
      say: S உங்கள்=your:உங்கள் மகள்=daughter | T இரவில்=night+at | O இருமுவதை=cough+VERBAL_NOUN+ACCUSATIVE | V நிறுத்திவிட்டாளா=stop-doing+QUESTION@start-stop-with(நிறுத்து) ?
      also: T S O V / T O S V
    start-stop-become.3:
      say: T பட்டம்_பெற்ற=graduation பிறகு=after | S நீனா=nina | C ஆராய்ச்சியாளர்=researcher | V ஆக=become+INFINITIVE@become-with(ஆகு) | Vb விரும்புகிறாள்=want:விரும்பு .
      also: S T C V Vb / T C V S Vb
      not: ஆக > ஆகு / ஆகும் / ஆன @verb-form-before(விரும்பு,INFINITIVE)
    start-stop-become.4:
      say: O2 தாடி=beard | V2 வைக்க=put விரும்பியதால்=want:விரும்பு+because | S [ நான்=i ] | O சவரம்_செய்வதை=shave+VERBAL_NOUN+ACCUSATIVE | V நிறுத்திவிட்டேன்=stop-doing@start-stop-with(நிறுத்து) .
      also: S O2 V2 O V / O2 V2 O S V
      not: சவரம்_செய்வதை > சவரம்_செய்கிறேன் / சவரம்_செய்யும் / சவரம்_செய் @verb-form-before(நிறுத்து,VERBAL_NOUN)
    start-stop-become.5:
      say: S இந்தப்=this பிரதேசத்தின்=region+of காலநிலை=climate | C [ மேலும்=more:மேலும் ] வறண்டதாக=dry | V மாறிவருகிறது=become:மாறு+PROGRESSIVE@become-with(மாறு) .
    story.1:
      say: T முன்பெல்லாம்=formerly | S திரு._சில்வா=mr-silva | M தன்=his:தன் மனைவியுடன்=wife+with | P நீரூற்றின்=fountain பக்கத்தில்=next-to | V நடனமாடுவார்=dance+HABITUAL .
    story.2:
      say: S2 மனைவி=wife>she | V2 இறந்த=die | L2 பிறகு=after , | S அவர்=he:அவர் | O3 அங்கே=there போவதை=go | V3 நிறுத்திவிட்டுத்=stop-doing+CONVERB | V தனிமையாகிவிட்டார்=lonely+become .
    story.3:
      say: T ஒரு=one ஞாயிற்றுக்கிழமை=sunday , | S உமர்=omar | O2 அவரை=he:அவர் | P2 அங்கே=there | V2 அழைத்துச்சென்று=take-somewhere:அழைத்துச்செல்+CONVERB , | O அவருடைய=his:அவருடைய மனைவிக்குப்=wife>her பிடித்த=favorite பாட்டை=song | V வாசிக்கத்=play-music | Vb தொடங்குகிறான்=start .
    story.4:
      say: S உமரின்=omar+of குட்டி=small:குட்டி மகள்=daughter | O திரு._சில்வாவின்=mr-silva+of கைகளைப்=hand+PLURAL | V பிடித்துக்கொள்கிறாள்=grab ; | S2 இருவரும்=both:இருவர்>they | V2 நடனமாடுகிறார்கள்=dance .
      clauses: 2=main
    story.5:
      say: S என்=my மனைவியும்=wife+also | O என்=my கால்களை=foot+PLURAL | V மிதிப்பாள்=step-verb+HABITUAL !
  questions:
    - திரு. சில்வாவும் அவருடைய மனைவியும் எங்கே நடனமாடுவது வழக்கம்? | நீரூற்றின் பக்கத்தில். | பாலத்தின் மேல். | தங்கள் தோட்டத்தில்.
    - இப்போது திரு. சில்வாவுடன் நடனமாடுவது யார்? | உமரின் மகள். | உமரின் மனைவி. | உமரின் அம்மா.

the-news:
  title: செய்திகள்
  patterns:
    what-was-done:
      name: என்ன செய்யப்பட்டது என்று சொல்லுதல்
      shape:
        - S E+ஆல் V
        - S V+ப்படு
      notes: passive-with(-படு) verb-form-before(-படு,INFINITIVE) agent-with(-ஆல்)
      forms:
        - செய்ய → செய்யப்பட்டது
        - கட்ட → கட்டப்படும்
    people-in-general:
      name: பொதுவாக மக்கள் செய்வதைச் சொல்லுதல்
      shape:
        - மக்கள் O V+ஆர்கள்
        - O V+ஆர்கள்
      notes: people-in-general-with(-ஆர்கள்) present-for-habit
  sentences:
    what-was-done.1:
      say: S பழைய=old பாலம்=bridge | E புயலால்=storm+by@agent-with(-ஆல்) | V சேதமடைந்தது=damage-verb:சேதமடை .
      also: E S V
      not: புயலால் > புயலை / புயலின் / புயலிடம் @agent-with(-ஆல்)
    what-was-done.2:
      say: T நேற்று=yesterday | P எல்லையில்=border+at | S இரண்டு=two ஆண்கள்=man+PLURAL | V கைதுசெய்யப்பட்டார்கள்=arrest+PASSIVE@passive-with(-படு) .
      also: (T P S) V
      not: கைதுசெய்யப்பட்டார்கள் > கைதுசெய்துபட்டார்கள் @verb-form-before(-படு,INFINITIVE) / கைதுசெய்யப்பட்டது / கைதுசெய்யப்பட்டான் @verb-agrees
    what-was-done.3:
      say: S நூலகம்=library | T அடுத்த=next ஆண்டு=year | V மீண்டும்_கட்டப்படும்=rebuild+PASSIVE@passive-with(-படு) .
      also: T S V
      not: மீண்டும்_கட்டப்படும் > மீண்டும்_கட்டும் @passive-with(-படு) / மீண்டும்_கட்டிப்படும் @verb-form-before(-படு,INFINITIVE) / மீண்டும்_கட்டப்பட்டது @tense-matches-time
    what-was-done.4:
      say: P [ ஒரு=INDEFINITE ] குகையில்=cave+in | S [ ஓர்=INDEFINITE ] அரிய=rare சிலந்தி=spider | V கண்டுபிடிக்கப்பட்டிருக்கிறது=discover+PASSIVE+PERFECT@passive-with(-படு) .
      also:
        - S P V
        - குகையில் அரிய ஒரு சிலந்தி கண்டுபிடிக்கப்பட்டிருக்கிறது.
    what-was-done.5:
      say: M அபாயங்களைப்=risk+PLURAL பற்றி=about | S நாங்கள்=we | V எச்சரிக்கப்படவில்லை=warn+PASSIVE+not@passive-with(-படு) .
      also: S M V
    people-in-general.1:
      say: P இந்தியாவில்=india+in | S [ மக்கள்=people ] | M பல=many விதமான=different:விதமான மசாலாக்கள்=spice+PLURAL சேர்த்துச்=add>with | V சமைக்கிறார்கள்=cook@people-in-general-with(-ஆர்கள்) .
      also: S P M V
    people-in-general.2:
      say: S மக்கள்=people | O ஏராளமான=huge:ஏராளமான உணவை=food | V வீணாக்குகிறார்கள்=waste@people-in-general-with(மக்கள்) .
      also: O S V
      not: வீணாக்குகிறார்கள் > வீணாக்குகிறது / வீணாக்குகிறான் / வீணாக்குகின்றன @verb-agrees
    people-in-general.3:
      say: O எல்லாத்=all>every தலைப்புச்_செய்திகளையும்=headline+PLURAL | V நம்பிவிடக்=believe+INFINITIVE | Vb கூடாது=should+not@negative-verb(கூடாது) .
      notes: left-unsaid
      not: நம்பிவிடக் > நம்பு / நம்பும் / நம்பி @verb-form-before(கூடாது,INFINITIVE)
    people-in-general.4:
      say: P இங்கே=here | S [ மக்கள்=people ] | O திருமணத்தை=wedding | T வழக்கமாக=normally | M எப்படிக்=how | V கொண்டாடுவார்கள்=celebrate@people-in-general-with(-ஆர்கள்) ?
      also: (P S O) T M V / (P S T) , O M V / O T (P S) M V / (P O) T S M V
    people-in-general.5:
      say: P கடலோரக்=coastal கிராமங்களில்=village+PLURAL+in | S [ மக்கள்=people ] | T பொதுவாக=generally | M அதிகம்=more | O மீன்=fish | V சாப்பிடுகிறார்கள்=eat@people-in-general-with(-ஆர்கள்) .
      also: (P (S T) / S P T / T , (S P) / S T , P) (M O) V
      not: சாப்பிடுகிறார்கள் > சாப்பிடுகிறான் / சாப்பிடுகிறது / சாப்பிடுகிறேன் @verb-agrees
    story.1:
      say: O பொருளாதாரம்=economy பற்றிய=about லியோவின்=leo+of தீவிரமான=serious கட்டுரைகளை=article+PLURAL | S மக்கள்=people | T அரிதாகவே=rarely | V படிக்கிறார்கள்=read .
    story.2:
      say: T ஒருநாள்=one-day , | O2 ஒரு=INDEFINITE கிளியைக்=parrot | V2 காப்பாற்ற=rescue+INFINITIVE | S அவன்=he | P மரத்தில்=tree+on | V ஏறுகிறான்=climb ; | L3 ஆனால்=but>and | V3 இறங்க=descend முடியவில்லை=can+not .
      clauses: 3=main
    story.3:
      say: S கிளி=parrot | P வீட்டுக்குப்=home+to | V பறந்துவிடுகிறது=fly , | L2 ஆனால்=but | S2 லியோ=leo | E2 தீயணைப்பு_வீரர்களால்=firefighter+by | V2 காப்பாற்றப்படுகிறான்=rescue+PASSIVE .
      clauses: 2=main
    story.4:
      say: T மறுநாள்=next:மறு+day காலை=morning , | S அவனுடைய=his புகைப்படம்=photo | P எல்லாச்=all>every செய்தித்தாள்களிலும்=newspaper+in | V அச்சிடப்படுகிறது=print+PASSIVE .
    story.5:
      say: T பத்து=ten ஆண்டுகளுக்குப்=year பிறகு=after , | Tb ஒருவழியாக=finally:ஒருவழியாக | S நான்=i | C பிரபலம்=celebrity | V ஆகிவிட்டேன்=become>be !
  questions:
    - லியோவின் கட்டுரைகள் எதைப் பற்றியவை? | பொருளாதாரம். | காட்டு விலங்குகள். | பிரபலங்கள்.
    - கிளிக்கு என்ன ஆகிறது? | வீட்டுக்குப் பறந்துவிடுகிறது. | தீயணைப்பு வீரர்கள் அதைப் பிடிக்கிறார்கள். | மரத்திலேயே இருக்கிறது.

guessing:
  title: ஊகித்தல்
  patterns:
    what-may-be:
      name: இருக்கலாம் என்று சொல்லுதல்
      shape:
        - S V+லாம்
        - S V+க்கூடும்
      notes: possibility-with(-லாம்) verb-form-before(-லாம்,INFINITIVE) word-never-changes(-லாம்)
      forms:
        - இருக்க → இருக்கலாம்
        - வீச → வீசக்கூடும்
    must-or-seems:
      name: உறுதியான ஊகமும் தோற்றமும்
      shape:
        - S C+ஆக இருக்க வேண்டும்
        - S C+ஆகத் தோன்றுகிறது
      notes: deduction-with(இருக்க_வேண்டும்) seeming-with(தோன்று)
  sentences:
    what-may-be.1:
      say: S சாவிகள்=key+PLURAL | P உன்=your முதுகுப்பையில்=backpack+in | V இருக்கலாம்=be+may@possibility-with(-லாம்) .
      also: P S V
      not: இருக்கலாம் > இருலாம் / இருந்துலாம் / இருக்கிறலாம் @verb-form-before(-லாம்,INFINITIVE)
    what-may-be.2:
      say: E உங்களுக்கு=you:நீங்கள்+DATIVE | S லேசான=mild தொற்று=infection | V இருக்கலாம்=exist+may>have+may@possibility-with(-லாம்) .
      also: S E V
      not: இருக்கலாம் > இருலாம் / இருந்துலாம் @verb-form-before(-லாம்,INFINITIVE) / இருக்கலாமீர்கள் @word-never-changes(-லாம்)
    what-may-be.3:
      say: T இன்றிரவு=tonight | S பனிப்புயல்=snowstorm | V வீசக்கூடும்=blow+may:-கூடும்>exist+may@possibility-with(-கூடும்) .
      also: S T V
    what-may-be.4:
      say: O அந்தக்=that காளான்களைச்=mushroom+PLURAL | V சாப்பிடாதீர்கள்=eat+not+IMPERATIVE , | L2 [ ஏனென்றால்=because ] | S2 [ அவை=they:அவை ] | C2 விஷமுள்ளவையாக=poisonous | V2 இருக்கலாம்=be+may@possibility-with(-லாம்) .
      also: S2 C2 V2 , O V
    what-may-be.5:
      say: T சூரிய_அஸ்தமனத்துக்கு=sunset முன்=before | S நாம்=we:நாம் | O துறைமுகத்தை/துறைமுகத்தைச்=harbor | V அடையாமல்=reach+not போகலாம்=go+may@possibility-with(-ஆமல்_போகலாம்) .
      also:
        - S T O V / T O S V / O S T V
        - நாம் துறைமுகத்தைச் சூரிய அஸ்தமனத்துக்கு முன் அடையாமல் போகலாம்.
      not: அடையாமல் > அடையவில்லை / அடையாத / அடையாதே @possibility-with(-ஆமல்_போகலாம்)
    must-or-seems.1:
      say: M [ உங்கள்=your:உங்கள் ] மகளை=daughter நினைத்து=think>of | S [ நீங்கள்=you:நீங்கள் ] | X நிச்சயம்=must-deduction:நிச்சயம்@deduction-with(நிச்சயம்) | V மிகவும்=very பெருமைப்படுவீர்கள்=proud+FUTURE .
      also: (M S X) V
    must-or-seems.2:
      say: S2 திருமதி_நோவாக்=ms-novak | M2 என்=my முன்னேற்றத்தில்=progress+in | C2 திருப்தியாக=satisfied | V2 இருப்பதாகத்=be+that-clause:-அதாக | V தோன்றுகிறது=seem@seeming-with(தோன்று) .
      clauses: 2=C
      also: M2 S2 C2 V2 V
    must-or-seems.3:
      say: P இந்தக்=this கணக்குகளில்=calculation+PLURAL+in | S [ ஏதோ=something ] தவறு=mistake | V இருக்க=exist+INFINITIVE | Vb வேண்டும்=must-deduction@deduction-with(இருக்க_வேண்டும்) .
      also:
        - S P V Vb
        - இந்தக் கணக்குகளில் தவறு ஏதோ இருக்க வேண்டும்.
      not: இருக்க > இருக்கிறது / இருந்து / இரு @verb-form-before(வேண்டும்,INFINITIVE)
    must-or-seems.4:
      say: P இந்த=this ஹோட்டலில்=hotel+at | S விலைகள்=price+PLURAL | C நியாயமாகத்=reasonable | V தோன்றுகின்றன=seem@seeming-with(தோன்று) .
      also: S P C V
      not: நியாயமாகத் > நியாயமான / நியாயத்தைத் / நியாயத்தின் @complement-case(ADVERBIAL)
    must-or-seems.5:
      say: S இந்தக்=this கைச்சங்கிலி=bracelet | C மிகவும்=very மலிவானது=cheap , | L2 அதனால்=so | S2 [ இது=it:இது ] | C2 போலியாகத்தான்=fake+EMPHASIS | V2 இருக்க=be வேண்டும்=must-deduction@deduction-with(இருக்க_வேண்டும்) .
      clauses: 2=main
      not: இருக்க > இருக்கிறது / இருந்து / இருந்த @verb-form-before(வேண்டும்,INFINITIVE)
    story.1:
      say: S சாரா=sara | P2 வீட்டுக்கு=home+to | V2 வந்து=come+CONVERB , | P மேசையில்=table+on | O விசித்திரமான=strange ஒரு=INDEFINITE கருப்புப்=black பொருளைப்=object | V பார்க்கிறாள்=see>find .
    story.2:
      say: S2 அது=it | C2 எரிமலைகள்=volcano பற்றிய=about உமரின்=omar+of பாடத்துக்கான=lesson+for கல்லாக=rock | V2 இருக்கலாம்=be+may | L2 என்று=that-clause | V நினைக்கிறாள்=think+she .
      clauses: 2=O
    story.3:
      say: S இது=this:இது | C பத்து_லட்சம்=million ஆண்டுகள்=year பழையதாக=old | V இருக்க=be வேண்டும்=must-deduction !
    story.4:
      say: S2 உமர்=omar | V2 சங்கடப்படுவது=embarrassed | L2 போலத்=as-if | V தோன்றுகிறது=seem ; | S3 அவன்=he | M3 சத்தமில்லாமல்=quietly | P3 அதன்=it மேல்=on | O3 ஒரு=INDEFINITE மெழுகுவர்த்தியை=candle | V3 வைக்கிறான்=put .
      clauses: 2=C 3=main
    story.5:
      say: S சாரா=sara | O2 அவனை=he | V2 முத்தமிட்டு=kiss+CONVERB , | O தன்=her:தன் பிறந்தநாள்=birthday கேக்கில்=cake+in ஒரு=one துண்டைத்=piece | M தைரியமாகச்=bravely | V சாப்பிடுகிறாள்=eat .
  questions:
    - அந்தப் பொருள் என்ன என்று சாரா நினைக்கிறாள்? | கல். | தொப்பி. | பொம்மை.
    - உண்மையில் அந்தப் பொருள் என்ன? | கேக். | விளக்கு. | ரொட்டி.

obstacles:
  title: தடைகள்
  patterns:
    too-or-enough:
      name: அதிகம் அல்லது போதும் என்று சொல்லுதல்
      shape:
        - S V+உம் அளவுக்கு C
        - S V+அ முடியாத அளவுக்கு C
        - போதுமான S V
      notes: enough-with(அளவுக்கு) too-much-with(முடியாத_அளவுக்கு) enough-with(போதுமான)
    against-expectation:
      name: இருந்தாலும் என்று சொல்லுதல்
      shape: S V+ஆலும் , S V
      notes: although-with(-ஆலும்) clause-before-main
      forms:
        - இருந்தால் → இருந்தாலும்
        - செய்தால் → செய்தாலும்
  sentences:
    too-or-enough.1:
      say: S இந்தத்=this தெரு=street | M பேருந்து=bus போக=go முடியாத=can+not அளவுக்குக்/அளவுக்கு=extent>too@too-much-with(முடியாத_அளவுக்கு) | C குறுகலானது=narrow .
      also: பேருந்து போக முடியாத அளவுக்கு இந்தத் தெரு குறுகலானது.
      not: முடியாத > முடியாது / முடியவில்லை / முடியாமல் @verb-form-before(அளவுக்கு,ATTRIBUTIVE)
    too-or-enough.2:
      say: O2 அன்னாசியை=pineapple | V2 வெட்டும்=cut | L2 அளவுக்குக்=extent>enough@enough-with(அளவுக்கு) | S கத்தி=knife | C கூர்மையாக=sharp | V இல்லை=be+not .
      also: S O2 V2 L2 C V
      not: வெட்டும் > வெட்டு / வெட்டி / வெட்டுகிறது @verb-form-before(அளவுக்கு,ATTRIBUTIVE)
    too-or-enough.3:
      say: O2 சதுரங்கம்=chess | V2 விளையாட=play+INFINITIVE | E எனக்குப்=i+DATIVE | S போதுமான=enough@enough-with(போதுமான) பொறுமை=patience | V இல்லை=exist+not>have+not .
      not: போதுமான > போதும் / போதாது / போதுமானது @form-needed(ATTRIBUTIVE)
    too-or-enough.4:
      say: P கடலில்=ocean+in | M அளவுக்கு_அதிகமாக=too+much@too-much-with(அளவுக்கு_அதிகமாக) | S பிளாஸ்டிக்=plastic | V இருக்கிறது=exist .
      also: (P S) M V / M S P V
    too-or-enough.5:
      say: E உங்கள்=your:உங்கள் மகனுக்குத்=son+DATIVE | M2 தனியாகப்=alone | V2 பயணம்_செய்யும்=travel | L2 [ அளவுக்கு=extent>enough@enough-with(அளவுக்கு) ] | V வயதாகிவிட்டதா=old:வயதான+become+QUESTION ?
    against-expectation.1:
      say: S2 பாதை=path | C2 செங்குத்தாக=steep | V2 இருந்தாலும்=be+although@although-with(-ஆலும்) , | S [ நாங்கள்=we ] | O உச்சியை=top | V அடைந்தோம்=reach .
      also: S2 C2 V2 , O S V / S , S2 C2 V2 , O V
      not: இருந்தாலும் > இருந்தால் / இருக்காலும் / இருந்த @although-with(இருந்தாலும்)
    against-expectation.2:
      say: S2 திறமை=talent>talented | V2 இருந்தாலும்=be+although@although-with(-ஆலும்) , | E அவளுக்கு/அவளுக்குத்=she+DATIVE | S அதிகத்=much:அதிகம் தன்னம்பிக்கை=confidence | V இல்லை=exist+not>have+not .
      also:
        - S2 V2 , S E V
        - அவளுக்குத் திறமை இருந்தாலும், அதிகத் தன்னம்பிக்கை இல்லை.
      not: இருந்தாலும் > இருந்தால் / இருக்காலும் / இருப்பதை @although-with(இருந்தாலும்)
    against-expectation.3:
      say: T2 அடிக்கடி=often | V2 மன_அழுத்தம்_தந்தாலும்=stressful+although@although-with(-ஆலும்) , | S [ நான்=i ] | O என்=my தொழிலை=profession | V நேசிக்கிறேன்=love .
      also:
        - T2 V2 , O S V / (S O) , T2 V2 , V
        - S , T2 V2 , O V
    against-expectation.4:
      say: S [ அவர்கள்=they ] | T2 அடிக்கடி=often | V2 சண்டைபோட்டாலும்=argue+although@although-with(-ஆலும்) , | O ஒருவரையொருவர்=each-other | V மதிக்கிறார்கள்=respect-verb .
      also: T2 V2 , S O V / T2 S V2 , O V
      not: சண்டைபோட்டாலும் > சண்டைபோட்டால் / சண்டைபோடாலும் / சண்டைபோடு @although-with(சண்டைபோட்டாலும்)
    against-expectation.5:
      say: S2 [ நான்=i ] | O2 தலைக்கவசம்=helmet | V2 அணிந்திருந்தாலும்=wear+although@although-with(-ஆலும்) , | S [ அவர்=he:அவர் ] | O என்னை=i+ACCUSATIVE | V அடையாளம்_கண்டுகொண்டார்=recognize .
      also: S2 O2 V2 , O S V / S , S2 O2 V2 , O V
    story.1:
      say: M நீனாவின்=nina+of பிறந்தநாள்=birthday விருந்துக்கு=party+for:-க்கு | S டாமின்=tom+of உணவகம்=restaurant | C மிகவும்=very>too சிறியது=small .
    story.2:
      say: S2 எல்லோருக்கும்=everyone+for:-க்கு போதுமான=enough உணவு=food | V2 இருந்தாலும்=exist+although>have+although , | E அவனிடம்=he+LOCATIVE | S பன்னிரண்டு=twelve நாற்காலிகள்=chair மட்டுமே=only | V இருக்கின்றன=exist>have .
    story.3:
      say: S2 சத்தமான=loud இசை=music | V2 பிடிக்காவிட்டாலும்=like+not+although>hate+although , | S திரு._சில்வா=mr-silva | M தாராள=generously மனதுடன்=mind+with | O தன்=his:தன் தோட்டத்தைத்=garden | V தருகிறார்=give:தா>offer .
    story.4:
      say: T நள்ளிரவில்=midnight+at | S மாணவர்கள்=student+PLURAL | M நடனமாட=dance முடியாத=can+not அளவுக்குக்=extent>too | V களைத்துப்போகிறார்கள்=tired ; | S2 இசை=music | V2 நிற்கிறது=stop .
      clauses: 2=main
    story.5:
      say: X தயவுசெய்து=please | O இன்னும்=more:இன்னும் ஒரே=only:ஒரே ஒரு=one பாட்டு=song , | M கொஞ்சம்=a-little சத்தமாகப்=loudly | V போடுங்கள்=put:போடு+IMPERATIVE !
  questions:
    - டாமிடம் போதுமான அளவு இல்லாதது எது? | நாற்காலிகள். | உணவு. | தட்டுகள்.
    - நள்ளிரவில் இன்னும் இசை கேட்க விரும்புவது யார்? | திரு. சில்வா. | நீனா. | மாணவர்கள்.
