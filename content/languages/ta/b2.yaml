imagining:
  title: கற்பனை
  patterns:
    unreal-condition:
      name: வேறொரு சூழலைக் கற்பனை செய்தல்
      shape: S V+ஆல் , S O V
      notes: unreal-condition-with(-ஆல்) form-needed(FUTURE)
      forms:
        - இருந்தால் … வாங்குவேன்
    making-wishes:
      name: ஆசையை வெளிப்படுத்துதல்
      shape: S V+ஆல் நன்றாக இருக்கும்
      notes: wish-with(-ஆல்_நன்றாக_இருக்கும்) form-needed(CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: E2 [ எனக்கு=i+DATIVE ] | S2 அதிக=more நேரம்=time | V2 இருந்தால்=exist+if>have+if@unreal-condition-with(-ஆல்) , | O இன்னொரு=other:இன்னொரு மொழியைக்=language | V கற்றுக்கொள்வேன்=learn+i+FUTURE .
      also: S2 E2 V2 , O V
      not: இருந்தால் > இருந்த / இருக்கால் / இருப்பதை @unreal-condition-with(இருந்தால்)
    unreal-condition.2:
      say: S2 நீ=you | C2 [ ஒரு=INDEFINITE ] கோடீஸ்வரனாக=millionaire | V2 இருந்தால்=be+if@unreal-condition-with(-ஆல்) | O என்ன=what | V செய்வாய்=do+you+FUTURE ?
      also: C2 V2 S2 O V / C2 S2 V2 O V
      not: செய்வாய் > செய்தாய் / செய்ய @form-needed(FUTURE) / செய்வாயா @word-not-needed(-ஆ)
    unreal-condition.3:
      say: S2 எங்கள்=our சம்பளம்=salary | C2 அதிகமாக=high | V2 இருந்தால்=be+if@unreal-condition-with(-ஆல்) , | S [ நாங்கள்=we ] | O [ இன்னும்=more:இன்னும் ] பெரிய=big வீடு=house>apartment | V வாங்குவோம்=buy+FUTURE .
      also:
        - S2 C2 V2 , O S V
        - எங்கள் சம்பளம் இன்னும் அதிகமாக இருந்தால், நாங்கள் பெரிய வீடு வாங்குவோம்.
        - S , S2 C2 V2 , O V
    unreal-condition.4:
      say: P2 இந்தச்=this சுரங்கப்பாதையில்=tunnel+in | S2 நல்ல=good வெளிச்சம்=lighting | V2 இருந்தால்=exist+if>have+if@unreal-condition-with(-ஆல்) , | S சைக்கிள்_ஓட்டிகள்=cyclist+PLURAL | C [ இன்னும்=more:இன்னும் ] பாதுகாப்பாக=safe | V உணர்வார்கள்=feel+FUTURE .
      also:
        - S2 P2 V2 , S C V
        - இந்தச் சுரங்கப்பாதையில் இன்னும் நல்ல வெளிச்சம் இருந்தால், சைக்கிள் ஓட்டிகள் பாதுகாப்பாக உணர்வார்கள்.
        - S , P2 S2 V2 , C V
    unreal-condition.5:
      say: S2 தேனீக்கள்=bee+PLURAL | V2 மறைந்துவிட்டால்=disappear+if@unreal-condition-with(-ஆல்) , | S பல=many தாவர=plant:தாவரம் இனங்கள்=species+PLURAL | V பிழைக்காது=survive+not+FUTURE .
      also: S , S2 V2 V
      not: பிழைக்காது > பிழைக்கவில்லை / பிழைக்காத / பிழைக்காமல் @form-needed(FUTURE)
    making-wishes.1:
      say: T2 காலையில்=morning+in | E2 [ எனக்கு/எனக்குக்=i+DATIVE ] | S2 அதிக=more ஆற்றல்=energy | V2 இருந்தால்=exist+if>have | V நன்றாக_இருக்கும்=good+be>wish@wish-with(-ஆல்_நன்றாக_இருக்கும்) .
      also:
        - T2 S2 E2 V2 V / E2 S2 T2 V2 V
        - எனக்குக் காலையில் அதிக ஆற்றல் இருந்தால் நன்றாக இருக்கும்.
      not: இருந்தால் > இருக்கிறது / இருந்த / இருப்பதை @wish-with(-ஆல்_நன்றாக_இருக்கும்)
    making-wishes.2:
      say: S2 என்=my அறைத்தோழி=roommate | M2 இவ்வளவு=so-degree:இவ்வளவு சத்தமாகக்=loudly | V2 குறட்டை_விடாமல்=snore+not இருந்தால்=be+if | V நன்றாக_இருக்கும்=good+be>wish@wish-with(-ஆல்_நன்றாக_இருக்கும்) .
      not: குறட்டை_விடாமல் > குறட்டை_விடவில்லை / குறட்டை_விடாத / குறட்டை_விடாதே @verb-form-before(இருந்தால்,CONVERB)
    making-wishes.3:
      say: P3 மருத்துவமனையில்=hospital+at | S3 தன்=her:தன் வேலை_நேரம்=schedule | C3 [ இன்னும்=more:இன்னும் ] நெகிழ்வாக=flexible | V3 இருந்தால்=be+if | V2 நன்றாக_இருக்கும்=good+be>wish@wish-with(-ஆல்_நன்றாக_இருக்கும்) | L2 என்று=QUOTATIVE | S சாரா=sara | V நினைக்கிறாள்=think>wish .
      clauses: 2=O 3=under-2
      also: ((P3 S3)-C3-V3-V2-L2 S) V
    making-wishes.4:
      say: S2 நீயும்=you+also | M2 எங்களுடன்=we+with | O2 இந்த=this வானவில்லைப்/வானவில்லை=rainbow | V2 பார்க்க=see முடிந்தால்=can+if | V நன்றாக_இருக்கும்=good+be>wish@wish-with(-ஆல்_நன்றாக_இருக்கும்) .
      also:
        - M2 S2 O2 V2 V
        - நீயும் இந்த வானவில்லை எங்களுடன் பார்க்க முடிந்தால் நன்றாக இருக்கும்.
        - இந்த வானவில்லை நீயும் எங்களுடன் பார்க்க முடிந்தால் நன்றாக இருக்கும்.
        - இந்த வானவில்லை எங்களுடன் நீயும் பார்க்க முடிந்தால் நன்றாக இருக்கும்.
      not: முடிந்தால் > முடியும் / முடிந்த / முடிய @wish-with(-ஆல்_நன்றாக_இருக்கும்)
    making-wishes.5:
      say: P3 அமைதியான=quiet புறநகரில்=suburb+in | V3 வசித்தால்=live+if | V2 நன்றாக_இருக்கும்=good+be>wish@wish-with(-ஆல்_நன்றாக_இருக்கும்) | L2 என்று=QUOTATIVE | S [ நீங்கள்=you:நீங்கள் ] | T [ எப்போதாவது=ever ] | V நினைப்பதுண்டா=think+HABITUAL+QUESTION>wish ?
      clauses: 2=O 3=under-2
      also: (P3-V3-V2-L2 S T) V
    story.1:
      say: M களைப்புடனும்=tired+and சோர்வுடனும்=gloomy+and | S டாம்=tom | P தன்=his:தன் சூடான=hot சமையலறையில்=kitchen+in | O உருளைக்கிழங்கைத்=potato | V தோலுரித்துக்கொண்டிருக்கிறான்=peel .
    story.2:
      say: M2 உணவகத்துக்குப்=restaurant பதிலாக=instead-of | E2 என்னிடம்=i+LOCATIVE | S2 ஓர்=INDEFINITE உல்லாசப்_படகு=yacht | V2 இருந்தால்=exist+if>have | V நன்றாக_இருக்கும்=good+be>wish .
    story.3:
      say: E2 உன்னிடம்=you+LOCATIVE | S2 உல்லாசப்_படகு=yacht | V2 இருந்தால்=exist+if>have+if , | T நாள்=day முழுவதும்=throughout>all | O என்ன=what | V செய்வாய்=do+you ?
    story.4:
      say: P2 ஒரு=INDEFINITE தீவுக்குப்=island+to | V2 படகில்_போய்=sail+CONVERB , | R கிராமவாசிகளுக்கு=villager+for:-க்கு | O மீன்=fish குழம்பு=stew | V சமைப்பேன்=cook+i .
    story.5:
      say: X வாழ்த்துகள்=congratulations , | T இப்போதுதான்=just | O இன்னொரு=other:இன்னொரு உணவகத்தைத்=restaurant | V திறந்திருக்கிறாய்=open+you !
  questions:
    - கனவு காணும்போது டாம் என்ன செய்துகொண்டிருக்கிறான்? | உருளைக்கிழங்கைத் தோலுரிக்கிறான். | பாத்திரம் கழுவுகிறான். | ரொட்டி சுடுகிறான்.
    - தீவில் டாம் என்ன செய்வான்? | மக்களுக்குச் சமைப்பான். | கடற்கரையில் தூங்குவான். | வீடு கட்டுவான்.

regrets:
  title: வருத்தங்கள்
  patterns:
    unreal-past:
      name: வேறொரு கடந்தகாலத்தைக் கற்பனை செய்தல்
      shape: S V+இருந்தால் , S V+இருப்பேன்
      notes: unreal-past-with(-இருந்தால்) unreal-result-with(-இருப்பேன்)
      forms:
        - வந்து → வந்திருந்தால், வந்திருப்பேன்
        - வந்து → வந்திருக்காவிட்டால்
    past-mistakes:
      name: செய்திருக்க வேண்டியது
      shape:
        - S O V+இருக்க வேண்டும்
        - S O V+இருக்கக் கூடாது
      notes: should-have-with(-இருக்க_வேண்டும்) negative-verb(கூடாது)
      forms:
        - படித்து → படித்திருக்க வேண்டும்
  sentences:
    unreal-past.1:
      say: S2 [ நான்=i ] | T2 சீக்கிரம்=early | V2 கிளம்பியிருந்தால்=leave+PERFECT+if@unreal-past-with(-இருந்தால்) , | O ரயிலைப்=train | V பிடித்திருப்பேன்=catch-transport+i+PERFECT@unreal-result-with(-இருப்பேன்) .
      also: (T2 S2 V2 , / T2 V2 , S2) O V
      not: பிடித்திருப்பேன் > பிடித்தேன் / பிடிக்கிறேன் / பிடித்திருக்கிறேன் @unreal-result-with(-இருப்பேன்)
    unreal-past.2:
      say: S2 [ நீ=you ] | O2 செய்முறையைப்=recipe | V2 பின்பற்றியிருந்தால்=follow:பின்பற்று+PERFECT+if@unreal-past-with(-இருந்தால்) , | S பான்கேக்குகள்=pancake+PLURAL | V கருகியிருக்காது=burn-intransitive+PERFECT+not .
    unreal-past.3:
      say: S2 [ நாம்=we:நாம் ] | O2 வேறு=other:வேறு வழியைத்=route | V2 தேர்ந்தெடுத்திருந்தால்=choose+PERFECT+if@unreal-past-with(-இருந்தால்) , | T [ இன்னும்=more:இன்னும் ] விரைவில்=soon | V வந்துசேர்ந்திருப்போம்=arrive+we+PERFECT .
      also: O2 V2 , (S2 T) V
      not: வந்துசேர்ந்திருப்போம் > வந்துசேர்ந்தோம் / வந்துசேர்கிறோம் @unreal-result-with(-இருப்போம்) / வந்துசேர்ந்திருப்பான் @verb-agrees
    unreal-past.4:
      say: S2 ஹெலிகாப்டர்=helicopter | V2 வந்திருக்காவிட்டால்=come+PERFECT+not+if@unreal-past-with(-இருக்காவிட்டால்) , | S மாலுமிகள்=sailor+PLURAL | V மூழ்கியிருப்பார்கள்=drown+PERFECT .
      also: S , S2 V2 V
      not: மூழ்கியிருப்பார்கள் > மூழ்கினார்கள் / மூழ்குகிறார்கள் / மூழ்கியிருக்கிறார்கள் @unreal-result-with(-இருப்பார்கள்)
    unreal-past.5:
      say: S2 முதலாளி=employer | O2 அதிகச்=more சம்பளம்=salary | V2 கொடுத்திருந்தால்=give+PERFECT+if>pay+if@unreal-past-with(-இருந்தால்) , | S [ அவள்=she ] | V ராஜினாமா_செய்திருப்பாளா=resign+PERFECT+QUESTION ?
      also: O2 S2 V2 , S V / S , S2 O2 V2 V
    past-mistakes.1:
      say: S நான்=i | O ஒப்பந்தத்தை=contract | M இன்னும்=more:இன்னும் கவனமாகப்=carefully | V படித்திருக்க=read+PERFECT | Vb வேண்டும்=should@should-have-with(-இருக்க_வேண்டும்) .
      also: O S M V Vb
      not: படித்திருக்க > படித்தேன் / படித்த / படித்திருந்து @should-have-with(-இருக்க_வேண்டும்)
    past-mistakes.2:
      say: O2 இந்த=this மருந்தைச்=medication | V2 சாப்பிடுவதற்கு=take-medicine | L2 முன்=before | S [ நீங்கள்=you:நீங்கள் ] | O மருத்துவரைக்=doctor | V கலந்தாலோசித்திருக்க=consult+PERFECT | Vb வேண்டும்=should@should-have-with(-இருக்க_வேண்டும்) .
      also: S O2 V2 L2 O V Vb
    past-mistakes.3:
      say: S [ நாம்=we:நாம் ] | O [ நம்=our:நம் ] சேமிப்பு=savings முழுவதையும்=whole>all | M மரச்சாமான்களுக்காகச்=furniture+for | V செலவழித்திருக்கக்=spend+PERFECT | Vb கூடாது=should+not@should-have-with(-இருக்கக்_கூடாது) .
      also: O S M V Vb
      not: கூடாது > இல்லை / அல்ல / கூடாத @negative-verb(கூடாது)
    past-mistakes.4:
      say: S தயாரிப்பாளர்=manufacturer | M பழுதான=faulty கேபிள்களைப்=cable+PLURAL பற்றி=about | O வாடிக்கையாளர்களை=customer+PLURAL | V எச்சரித்திருக்க=warn+PERFECT | Vb வேண்டும்=should@should-have-with(-இருக்க_வேண்டும்) .
      also: S O , M V Vb / M O , S V Vb / M , S O V Vb / O , S M V Vb
      not: எச்சரித்திருக்க > எச்சரித்தார் / எச்சரித்த / எச்சரித்து @should-have-with(-இருக்க_வேண்டும்)
    past-mistakes.5:
      say: S நான்=i | R அவருடைய=her:அவருடைய விமர்சனத்துக்கு=criticism+to | M இன்னும்=more:இன்னும் நிதானமாகப்=calmly | V பதிலளித்திருக்க=respond+PERFECT | Vb வேண்டுமா=should+QUESTION@should-have-with(-இருக்க_வேண்டும்) ?
      also: R S M V Vb
    story.1:
      say: S2 திரு._சில்வா=mr-silva | P2 நீண்ட=long பயணத்திலிருந்து=trip+from | V2 திரும்பும்போது=return+when-link , | P அவருடைய=his:அவருடைய தோட்டத்தில்=garden+in | S களைகள்=weed+PLURAL | V நிறைந்திருக்கின்றன=full+be .
    story.2:
      say: X மன்னிக்கவும்=sorry , | S நான்=i | O உங்கள்=your:உங்கள் தோட்டத்தைக்=garden | V கவனிக்காமல்_விட்டிருக்கக்=neglect+PERFECT | Vb கூடாது=should+not .
    story.3:
      say: T பிறகு=then | S அவர்கள்=they | P புதர்வேலிக்குப்=hedge பின்னால்=behind | O ஒரு=INDEFINITE பிரம்மாண்டமான=enormous பூசணிக்காயைக்=pumpkin | V கண்டுபிடிக்கிறார்கள்=discover .
    story.4:
      say: S2 நான்=i | P2 இங்கே=here | V2 இருந்திருந்தால்=be+PERFECT+if , | M களைகளுடன்=weed+with | O இந்தச்=this செடியையும்=plant+also | V அகற்றியிருப்பேன்=remove+i .
    story.5:
      say: S பூசணிக்காய்=pumpkin | O பரிசு=prize | V வெல்கிறது=win ; | S2 உமர்=omar | T2 இப்போது=now | O2 தன்னைத்=self | C2 தோட்டக்காரர்=gardener என்று=QUOTATIVE | M2 பெருமையுடன்=proudly | V2 சொல்லிக்கொள்கிறான்=say>call-name .
      clauses: 2=main
  questions:
    - பூசணிக்காய் எங்கே வளர்கிறது? | புதர்வேலிக்குப் பின்னால். | வாயிற்கதவின் பக்கத்தில். | பெஞ்சின் அடியில்.
    - பூசணிச் செடி எப்படிப் பிழைத்தது? | உமர் தோட்டத்தைக் கவனிக்கவில்லை. | உமர் தினமும் தண்ணீர் ஊற்றினான். | திரு. சில்வா அதை மூடிவைத்தார்.

getting-things-done:
  title: வேலை வாங்குதல்
  patterns:
    having-things-done:
      name: பிறரைக் கொண்டு செய்வித்தல்
      shape: S O V+அ வை
      notes: have-done-with(வை) verb-form-before(வை,INFINITIVE)
      forms:
        - அச்சிடு → அச்சிட வைத்தார்
    making-and-letting:
      name: செய்ய வைப்பதும் செய்ய விடுவதும்
      shape:
        - S O+ஐ V+அ வை
        - S O+ஐ V+அ விடு
      notes: causative-with(வை) permission-with(விடு) object-case(ACCUSATIVE)
  sentences:
    having-things-done.1:
      say: S [ நான்=i ] | P சந்தைக்கு=market அருகிலுள்ள=near [ ஒரு=INDEFINITE ] கடையில்=store+at | O [ என்=my ] மடிக்கணினியைப்/மடிக்கணினியைச்=laptop | V பழுதுபார்க்க=repair+INFINITIVE | Vb வைத்தேன்=CAUSATIVE@have-done-with(வை) .
      also:
        - P S O V Vb
        - நான் என் மடிக்கணினியைச் சந்தைக்கு அருகிலுள்ள ஒரு கடையில் பழுதுபார்க்க வைத்தேன்.
      not: பழுதுபார்க்க > பழுதுபார் / பழுதுபார்க்கும் / பழுதுபார்த்த @verb-form-before(வை,INFINITIVE)
    having-things-done.2:
      say: S [ நாங்கள்=we ] | T அடுத்த=next வாரம்=week | R சமையலறையின்=kitchen+of உட்கூரைக்கு=ceiling+to | M ஆள்_வைத்து=person:ஆள்+hire:வை@have-done-with(ஆள்_வைத்து) | V வண்ணம்_பூசப்போகிறோம்=paint+FUTURE .
      also: (S T R) M V / (S R) M T V / (S T M) , R V
    having-things-done.3:
      say: S [ நான்=i ] | O [ என்=my ] பட்டச்_சான்றிதழை=diploma | P எங்கே=where | M ஆங்கிலத்தில்=english+in | V மொழிபெயர்த்து=translate+CONVERB வாங்கலாம்=get:வாங்கு+can:-லாம்@have-done-with(வாங்கு) ?
      also: (S O P M) V
    having-things-done.4:
      say: S [ நீங்கள்=you:நீங்கள் ] | T குளிர்காலத்துக்கு=winter முன்=before | O [ உங்கள்=your:உங்கள் ] புகைபோக்கியைச்=chimney | V சுத்தம்_செய்ய=clean-verb+INFINITIVE வைக்க=CAUSATIVE@have-done-with(வை) | Vb வேண்டும்=should .
      also: T S O V Vb
      not: சுத்தம்_செய்ய > சுத்தம்_செய் / சுத்தம்_செய்யும் / சுத்தம்_செய்த @verb-form-before(வை,INFINITIVE)
    having-things-done.5:
      say: S திருமதி_நோவாக்=ms-novak | M மாநாட்டுக்காகப்/மாநாட்டுக்காகத்=conference+for | O புதிய=new சிற்றேடுகளை=brochure+PLURAL | V அச்சிட=print+INFINITIVE | Vb வைத்தார்=CAUSATIVE@have-done-with(வை) .
      also:
        - M O , S V Vb
        - மாநாட்டுக்காகத் திருமதி நோவாக் புதிய சிற்றேடுகளை அச்சிட வைத்தார்.
      not: அச்சிட > அச்சிடு / அச்சிடும் / அச்சிட்ட @verb-form-before(வை,INFINITIVE)
    making-and-letting.1:
      say: S வாடிக்கையாளர்=client | O எங்களை=we+ACCUSATIVE | T மூன்று=three முறை=time-occasion | Ob வடிவமைப்பை=design | V மாற்ற=change+INFINITIVE | Vb வைத்தார்=CAUSATIVE@causative-with(வை) .
      also: (S O T Ob) V Vb
      not: மாற்ற > மாற @transitive-pair(மாறு,மாற்று) / மாற்று / மாற்றும் @verb-form-before(வை,INFINITIVE)
    making-and-letting.2:
      say: S வீட்டுக்கார_அம்மா=landlady | O என்=my சைக்கிளை=bicycle | P நிலவறையில்=cellar+in | V வைக்க=keep-store+INFINITIVE | Vb அனுமதிக்கிறார்=let:அனுமதி@permission-with(அனுமதி) .
      also:
        - (S O P) V Vb / (O P) V S Vb
        - என் வீட்டுக்கார அம்மா சைக்கிளை நிலவறையில் வைக்க அனுமதிக்கிறார்.
    making-and-letting.3:
      say: S இந்த=this மெட்டு=melody | T எப்போதும்=always | O என்=my மனைவியை=wife | V நினைக்க=think+INFINITIVE | Vb வைக்கிறது=CAUSATIVE@causative-with(வை) .
      also: (S T O) V Vb
      not: நினைக்க > நினை / நினைக்கும் / நினைக்கிறேன் @verb-form-before(வை,INFINITIVE)
    making-and-letting.4:
      say: X [ தயவுசெய்து=please ] | O உன்=your நாயைத்=dog+ACCUSATIVE | Ob தரைவிரிப்பைக்=rug | V கடிக்க=chew+INFINITIVE | Vb விடாதே=let+not+IMPERATIVE@permission-with(விடு) .
      also: O X Ob V Vb / O Ob V Vb , X
    making-and-letting.5:
      say: S சாராவும்=sara+and | Sb@subject-before-verb உமரும்=omar+and | T நேற்று=yesterday | O [ தங்கள்=their:தங்கள் ] மகளை=daughter+ACCUSATIVE | Ob கேக்கை=cake | V அலங்கரிக்க=decorate+INFINITIVE | Vb விட்டார்கள்=let@permission-with(விடு) .
      also: ((S Sb) T O) Ob V Vb / ((S Sb) T) Ob V , O Vb
      not: அலங்கரிக்க > அலங்கரி / அலங்கரிக்கும் / அலங்கரித்தாள் @verb-form-before(விடு,INFINITIVE)
    story.1:
      say: M பள்ளி=school இசை_நிகழ்ச்சிக்காக=concert+for | S உமர்=omar | O தன்=his:தன் ஒரே=only-adj சூட்டைச்=suit | V சலவை_செய்து=clean-verb:சலவை_செய் வாங்குகிறான்=get:வாங்கு .
    story.2:
      say: V2 கிளம்புவதற்கு=leave | L2 முன்=before , | S அவன்=he | O மகளைத்=daughter | P தன்=his:தன் மடியில்=lap+on | Ob செர்ரி=cherry | V சாப்பிட=eat | Vb விடுகிறான்=let .
    story.3:
      say: P அவனுடைய=his கோட்டில்=jacket+on | S சிவப்புக்=red கறை=stain | V தோன்றுகிறது=appear ; | S2 சாரா=sara | O2 அவனை=he | M2 அசையாமல்=still-motionless | V2 நிற்க=stand வைக்கிறாள்=CAUSATIVE .
      clauses: 2=main
    story.4:
      say: S அவள்=she | M நிதானமாகக்=calmly | P கறையின்=stain மேலே=over | O ஒரு=INDEFINITE டூலிப்_பூவைக்=tulip | V குத்திவைக்கிறாள்=pin-verb .
    story.5:
      say: P இசை_நிகழ்ச்சியில்=concert+at , | S2 அவன்=he | C2 இவ்வளவு=so-degree:இவ்வளவு நேர்த்தியாகத்=elegant | V2 தோற்றமளித்ததே=look-seem இல்லை=not>never | L2 என்று=that-clause | S சக_ஊழியர்கள்=colleague+PLURAL | V சொல்கிறார்கள்=say .
      clauses: 2=O
  questions:
    - கறை எதனால் ஏற்படுகிறது? | செர்ரியால். | தக்காளி சூப்பால். | சிவப்புச் சாயத்தால்.
    - சாரா பிரச்சினையை எப்படித் தீர்க்கிறாள்? | கறையை மறைக்கிறாள். | கோட்டைத் துவைக்கிறாள். | ஒரு சூட்டை இரவல் வாங்குகிறாள்.

cause-and-effect:
  title: காரணமும் விளைவும்
  patterns:
    degree-and-result:
      name: விளைவின் அளவைச் சொல்லுதல்
      shape: S V+உம் அளவுக்கு S C V
      notes: degree-result-with(அளவுக்கு) verb-form-before(அளவுக்கு,ATTRIBUTIVE)
      forms:
        - நம்பு → நம்பும் அளவுக்கு
        - முடியாது → முடியாத அளவுக்கு
    growing-together:
      name: சேர்ந்து மாறும் இரண்டு விஷயங்கள்
      shape:
        - V+அ V+அ S V
        - எவ்வளவு V+ஓ , அவ்வளவு V
      notes: in-step-with(செய்யச்_செய்ய) the-more-with(எவ்வளவு,அவ்வளவு)
  sentences:
    degree-and-result.1:
      say: E2 யாராலும்=anyone+by>nobody | V2 சாப்பிட=eat முடியாத=can+not | L2 அளவுக்கு=extent>so-degree@degree-result-with(அளவுக்கு) | S சூப்=soup | C உப்பாக=salty | V இருந்தது=be .
      also: S E2 V2 L2 C V
      not: முடியாத > முடியாது / முடியவில்லை / முடியாமல் @verb-form-before(அளவுக்கு,ATTRIBUTIVE)
    degree-and-result.2:
      say: E2 [ எங்களால்=we+by ] | O2 பாலத்தைப்=bridge | V2 பார்க்க=see முடியாத=can+not | L2 அளவுக்கு=extent>so-degree@degree-result-with(அளவுக்கு) | S மூடுபனி=fog | C அடர்த்தியாக=dense | V இருந்தது=be .
      also: S E2 O2 V2 L2 C V / E2 O2 V2 L2 C S V
      not: அளவுக்கு > அளவை / அளவின் / அவ்வளவை @degree-result-with(அளவுக்கு)
    degree-and-result.3:
      say: S2 முதலீட்டாளர்கள்=investor+PLURAL | O2 ஒவ்வொரு=every வார்த்தையையும்=word | V2 நம்பும்=believe | L2 அளவுக்கு/அளவுக்குத்=extent>so-degree@degree-result-with(அளவுக்கு) | S அவர்=she:அவர் | M தன்னம்பிக்கையுடன்=confidently | V பேசினார்=speak .
      also:
        - O2 S2 V2 L2 S M V
        - அவர், முதலீட்டாளர்கள் ஒவ்வொரு வார்த்தையையும் நம்பும் அளவுக்குத் தன்னம்பிக்கையுடன் பேசினார்.
        - அவர், ஒவ்வொரு வார்த்தையையும் முதலீட்டாளர்கள் நம்பும் அளவுக்குத் தன்னம்பிக்கையுடன் பேசினார்.
        - முதலீட்டாளர்கள் ஒவ்வொரு வார்த்தையையும் நம்பும் அளவுக்குத் தன்னம்பிக்கையுடன் அவர் பேசினார்.
        - முதலீட்டாளர்கள் ஒவ்வொரு வார்த்தையையும் நம்பும் அளவுக்குத் தன்னம்பிக்கையுடன் பேசினார்.
      not: நம்பும் > நம்பினார்கள் / நம்பி / நம்பு @verb-form-before(அளவுக்கு,ATTRIBUTIVE)
    degree-and-result.4:
      say: T2 இரவு_உணவின்=dinner போதே=during+EMPHASIS | S2 நான்=i | V2 தூங்கிவிடும்=fall-asleep | L2 அளவுக்கு/அளவுக்குக்=extent>such@degree-result-with(அளவுக்கு) | S அந்த=that நாள்=day | C களைப்பூட்டுவதாக=exhausting | V இருந்தது=be .
      also:
        - S2 T2 V2 L2 S C V
        - அந்த நாள், இரவு உணவின் போதே நான் தூங்கிவிடும் அளவுக்குக் களைப்பூட்டுவதாக இருந்தது.
        - அந்த நாள், நான் இரவு உணவின் போதே தூங்கிவிடும் அளவுக்குக் களைப்பூட்டுவதாக இருந்தது.
    degree-and-result.5:
      say: S2 நேர்காணல்கள்=job-interview+PLURAL | T2 வாரம்=week முழுவதும்=throughout>all | V2 நீடிக்கும்=last-verb | L2 அளவுக்கு=extent>so-degree@degree-result-with(அளவுக்கு) | S [ நிறைய=many:நிறைய ] விண்ணப்பதாரர்கள்=candidate+PLURAL | V இருந்தார்கள்=exist .
      also:
        - T2 S2 V2 L2 S V
        - நேர்காணல்கள் வாரம் முழுவதும் நீடிக்கும் அளவுக்கு விண்ணப்பதாரர்கள் நிறைய இருந்தார்கள்.
    growing-together.1:
      say: V2 பயிற்சி_செய்யச்=practice-verb+INFINITIVE செய்ய=do>more@in-step-with(செய்யச்_செய்ய) | S [ நான்=i ] | M அதிகத்=more தன்னம்பிக்கையுடன்=confidently | V பேசுகிறேன்=speak .
      also: S V2 M V / V2 M S V
      not: செய்ய > செய் / செய்த / செய்யும் @in-step-with(செய்யச்_செய்ய)
    growing-together.2:
      say: S2 கடன்=loan | C2 எவ்வளவு=how-much பெரியதோ=big+RELATIVE@the-more-with(எவ்வளவு,அவ்வளவு) , | S மாதாந்திரத்=monthly தவணையும்=payment:தவணை+also | C அவ்வளவு=so-degree அதிகம்=high .
      also: S2 C2 , C S
    growing-together.3:
      say: S2 [ நீங்கள்=you:நீங்கள் ] | O2 கண்களைக்=eye+PLURAL | V2 கசக்கக்=rub+INFINITIVE கசக்க=rub+INFINITIVE@in-step-with(கசக்கக்_கசக்க) | S [ அவை=they:அவை ] | M அதிகமாக=more | V அரிக்கும்=itch .
      also: S2 O2 V2 M S V
      not: கசக்க > கசக்கு / கசக்கும் / கசக்கிய @in-step-with(கசக்கக்_கசக்க)
    growing-together.4:
      say: S2 [ நாம்=we:நாம் ] | O2 பிளாஸ்டிக்கை/பிளாஸ்டிக்கைப்=plastic | M2 எவ்வளவு=how-much குறைவாகப்=less | V2 பயன்படுத்துகிறோமோ=use+RELATIVE@the-more-with(எவ்வளவு,அவ்வளவு) , | M அவ்வளவு=so-degree குறைவாகவே=less+EMPHASIS | O சுற்றுச்சூழலைக்=environment | V கெடுக்கிறோம்=harm-verb+we .
      also:
        - O2 S2 M2 V2 , M O V / O2 M2 V2 , (S2 M) O V
        - நாம் எவ்வளவு குறைவாகப் பிளாஸ்டிக்கைப் பயன்படுத்துகிறோமோ, அவ்வளவு குறைவாகவே சுற்றுச்சூழலைக் கெடுக்கிறோம்.
      not: பயன்படுத்துகிறோமோ > பயன்படுத்துகிறோமா / பயன்படுத்து / பயன்படுத்தும் @fixed-pair(எவ்வளவு,-ஓ)
    growing-together.5:
      say: S2 வறட்சி=drought | V2 நீடிக்க=last-verb+INFINITIVE நீடிக்க=last-verb+INFINITIVE@in-step-with(நீடிக்க_நீடிக்க) , | S கோதுமையின்=wheat+of விலை=price | V உயர்ந்தது=rise>more+expensive+become .
    story.1:
      say: S திரு._சில்வாவின்=mr-silva+of பூனை=cat , | M யாருக்கும்=anyone>nobody எட்டாத=reach:எட்டு+not உயரத்துக்கு=high-adv | P ஒரு=INDEFINITE பைன்_மரத்தில்=pine-tree+on | V ஏறிவிடுகிறது=climb .
    story.2:
      say: S2 பக்கத்து_வீட்டுக்காரர்கள்=neighbor | M2 சத்தமாகக்=loudly | V2 கத்தக்=shout கத்த=shout , | S அது=it | P கிளையில்=branch+on | M இன்னும்=more:இன்னும் தூரம்=far | V ஊர்ந்து_செல்கிறது=crawl .
    story.3:
      say: S லியோ=leo | P மரத்தில்=tree+on | V ஏறுகிறான்=climb , | L2 ஆனால்=but | M2 நகர=move முடியாத=can+not அளவுக்குப்=extent>so-degree | V2 பயந்துவிடுகிறான்=scared .
      clauses: 2=main
    story.4:
      say: S பூனை=cat | V2 கொட்டாவி_விட்டு=yawn+CONVERB , | O3 அவனைத்=he | V3 தாண்டி=cross:தாண்டு+CONVERB>step-verb+over , | M இரவு_உணவுக்காக=dinner+for | V இறங்குகிறது=descend .
    story.5:
      say: S திரு._சில்வா=mr-silva | O2 ஏணியைக்=ladder | V2 கொண்டுவந்து=bring+CONVERB , | R3 எந்தப்=any பத்திரிகையாளரிடமும்=journalist | V3 சொல்ல=tell மாட்டேன்=not:மாட்டேன் | L3 என்று=QUOTATIVE | V வாக்களிக்கிறார்=promise .
      clauses: 3=O
  questions:
    - லியோ ஏன் நகராமல் இருக்கிறான்? | பயந்துவிட்டான். | காயமடைந்துவிட்டான். | அவனுடைய கோட்டு மாட்டிக்கொண்டது.
    - கடைசியில் யாருக்கு ஏணி தேவைப்படுகிறது? | லியோவுக்கு. | பூனைக்கு. | பக்கத்து வீட்டுக் குழந்தைக்கு.

in-what-order:
  title: எந்த வரிசையில்
  patterns:
    earlier-past:
      name: அதற்கு முன்பே நடந்திருந்தது
      shape: S V+போது , S V+இருந்தது
      notes: earlier-past-with(-இருந்தது) verb-form-before(-இரு,CONVERB)
      forms:
        - சரிசெய்து → சரிசெய்திருந்தோம்
    time-limits:
      name: தொடங்கும் நேரமும் முடியும் நேரமும்
      shape:
        - S V+உடன் S V
        - S V+உம் வரை S V
      notes: as-soon-as-with(-உடன்) until-with(வரை)
      forms:
        - முடிந்த → முடிந்தவுடன்
        - முடியும் → முடியும் வரை
  sentences:
    earlier-past.1:
      say: S2 நான்=i | O2 தூதரகத்தை=embassy | V2 அடைந்தபோது=reach+when-link , | S [ அது=it ] | T [ ஏற்கெனவே=already ] | V மூடப்பட்டிருந்தது=close+PASSIVE+PAST_PERFECT@earlier-past-with(-இருந்தது) .
      also: (S2 O2) V2 , (S T) V
      not: மூடப்பட்டிருந்தது > மூடப்படும் / மூடப்படுகிறது @earlier-past-with(-இருந்தது) / மூடப்பட்டிருந்தேன் @verb-agrees
    earlier-past.2:
      say: S2 [ தான்=self>she ] | O2 வாடிக்கையாளரின்=client+of கேள்வியைத்=question | V2 தவறாகப்_புரிந்துகொண்டிருந்ததை=misunderstand+PAST_PERFECT+VERBAL_NOUN@earlier-past-with(-இருந்தது) | S மியா=mia | V உணர்ந்தாள்=realize .
      clauses: 2=O
      also: ((S2 O2)-V2 S) V
    earlier-past.3:
      say: S2 பிளம்பர்=plumber | V2 வந்தபோது=come+when-link>arrive+when-link , | S [ நாங்கள்=we ] | O கசிவை/கசிவைச்=leak-noun | T ஏற்கெனவே=already | V சரிசெய்திருந்தோம்=fix+PAST_PERFECT@earlier-past-with(-இருந்தோம்) .
      also:
        - S2 V2 , O (S T) V / S , S2 V2 , O T V
        - பிளம்பர் வந்தபோது, நாங்கள் ஏற்கெனவே கசிவைச் சரிசெய்திருந்தோம்.
        - பிளம்பர் வந்தபோது, ஏற்கெனவே நாங்கள் கசிவைச் சரிசெய்திருந்தோம்.
        - பிளம்பர் வந்தபோது, நாங்கள் கசிவைச் சரிசெய்திருந்தோம்.
      not: சரிசெய்திருந்தோம் > சரிசெய்வோம் / சரிசெய்கிறோம் @earlier-past-with(-இருந்தோம்) / சரிசெய்திருந்தது @verb-agrees
    earlier-past.4:
      say: O2 உயிரியல்=biology | V2 படிக்கத்=study தொடங்குவதற்கு=start | L2 முன்=before | S [ நீ=you ] | T [ எப்போதாவது=ever ] | O நுண்ணோக்கியைப்=microscope | V பயன்படுத்தியிருந்தாயா=use+PAST_PERFECT+QUESTION@earlier-past-with(-இருந்தாய்) ?
      also: (O2-V2-L2 S T) O V
    earlier-past.5:
      say: S2 [ தங்கள்=their:தங்கள் ] உடைமைகள்=belongings | V2 காணாமல்_போயிருந்ததால்=vanish+PAST_PERFECT+because@earlier-past-with(-இருந்தது) | S பயணிகள்=passenger+PLURAL | C ஆத்திரமாக=furious | V இருந்தார்கள்=be .
      also: S S2 V2 C V
      not: காணாமல்_போயிருந்ததால் > காணாமல்_போயிருந்தால் / காணாமல்_போயிருந்ததை / காணாமல்_போ @reason-with(-அதால்)
    time-limits.1:
      say: S2 கருத்தரங்கு=seminar | V2 முடிந்தவுடன்=end-verb+as-soon-as@as-soon-as-with(-உடன்) | S [ நான்=i ] | R [ உனக்கு=you+to ] | V போன்_செய்கிறேன்=call@present-for-future .
      also: S S2 V2 R V / S2 V2 R S V / (S R) , S2 V2 V
      not: முடிந்தவுடன் > முடியவுடன் / முடியும்வுடன் / முடிந்துவுடன் @form-of-word(முடி,முடிந்தவுடன்)
    time-limits.2:
      say: C2 வழுவழுப்பாக=smooth | V2 ஆகும்=become | L2 வரை=until@until-with(வரை) | O கலவையை/கலவையைக்=mixture | M மெதுவாகக்=gently | V கிளறு=stir+IMPERATIVE .
      also:
        - O C2 V2 L2 M V
        - வழுவழுப்பாக ஆகும் வரை மெதுவாகக் கலவையைக் கிளறு.
      not: ஆகும் > ஆகு / ஆக / ஆகிறது @verb-form-before(வரை,ATTRIBUTIVE)
    time-limits.3:
      say: S2 இசை_நடத்துநர்=conductor | V2 தோன்றியவுடன்=appear+as-soon-as@as-soon-as-with(-உடன்) | S பார்வையாளர்கள்=audience | V கைதட்டத்=clap+INFINITIVE | Vb தொடங்கினார்கள்=begin .
      also: S , S2 V2 V Vb
    time-limits.4:
      say: S2 கட்டணம்=payment | V2 கிடைக்கும்=receive:கிடை | L2 வரை=until@until-with(வரை) | E [ எங்களால்=we+by ] | O திட்டத்தைத்=project | V தொடங்க=start முடியாது=can+not .
      also: E S2 V2 L2 O V
    time-limits.5:
      say: S2 சிக்னல்=traffic-light | C2 பச்சையாக=green | V2 மாறும்=become:மாறு | L2 வரை=until@until-with(வரை) | S பாதசாரிகள்=pedestrian+PLURAL | M பொறுமையாகக்=patiently | V காத்திருந்தார்கள்=wait .
      also: S S2 C2 V2 L2 M V
      not: மாறும் > மாற / மாறி / மாறுகிறது @verb-form-before(வரை,ATTRIBUTIVE)
    story.1:
      say: T2 விடியற்காலையில்=dawn+at | S2 மடிக்கணினி=laptop | M2 திடீரென்று=suddenly | V2 பழுதாகும்=break-down | L2 வரை=until | S நீனா=nina | O தன்=her:தன் ஆய்வேட்டை=thesis | V எழுதிக்கொண்டிருந்தாள்=write>work .
    story.2:
      say: S அவள்=she | O காப்புப்பிரதி=backup | V எடுத்ததே=take>make இல்லை=not>never , | L2 அதனால்=so | M2 கண்ணீருடன்=tear+with | R2 டாமுக்கு=tom+to | V2 போன்_செய்தாள்=call .
      clauses: 2=main
    story.3:
      say: O2 செய்தியைக்=news | V2 கேட்டவுடன்=hear+as-soon-as , | S அவன்=he | R அவளுக்கு=she+to | O அச்சிட்ட=print ஒரு=INDEFINITE பிரதியைக்=copy | V கொண்டுவந்தான்=bring .
    story.4:
      say: T2 ஞாயிற்றுக்கிழமை=sunday | R2 அவனுக்கு=he+to | O2 ஒரு=INDEFINITE வரைவை=draft | V2 அனுப்பியிருந்ததை=send+PAST_PERFECT+VERBAL_NOUN | S அவள்=she | V மறந்திருந்தாள்=forget+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: E எனக்கு=i+DATIVE | S ஒன்றும்=anything:ஒன்றும்>nothing | V புரியவில்லை=understand+not , | L2 ஆனால்=but | O2 அதை=it | R2 ஒவ்வொரு=every வாடிக்கையாளரிடமும்=customer | M2 பெருமையுடன்=proudly | V2 காட்டிவருகிறேன்=show+i !
      clauses: 2=main
  questions:
    - நீனா எதை மறந்திருந்தாள்? | டாமிடம் ஒரு வரைவு இருப்பதை. | தன் கடவுச்சொல்லை. | தன் தேர்வுத் தேதியை.
    - டாம் ஆய்வேட்டை என்ன செய்துவருகிறான்? | வாடிக்கையாளர்களிடம் காட்டுகிறான். | அதன் பிழைகளைத் திருத்துகிறான். | அதில் சமையல் குறிப்புகள் எழுதுகிறான்.

making-a-case:
  title: வாதத்தை முன்வைத்தல்
  patterns:
    adding-a-point:
      name: இன்னும் வலுவான கருத்தைச் சேர்த்தல்
      shape:
        - S C மட்டுமல்ல , C+உம் கூட
        - S O மட்டுமல்ல , O+உம் V
      notes: not-only-with(மட்டுமல்ல,-உம்)
    one-or-none:
      name: இரண்டில் ஒன்று, அல்லது எதுவும் இல்லை
      shape:
        - V அல்லது V
        - S+ஓ S+ஓ இல்லை
      notes: either-or-with(அல்லது) either-or-with(-ஓ_…_-ஓ) neither-nor-with(-ஓ_…_-ஓ_இல்லை)
  sentences:
    adding-a-point.1:
      say: S இந்த=this வீடு=house>apartment | C இதமானது=cozy மட்டுமல்ல=only+not@not-only-with(மட்டுமல்ல,-உம்) , | Cb கட்டுப்படியானதும்=affordable+also [ கூட=also:கூட ] .
      not: மட்டுமல்ல > மட்டும் / மட்டுமே / தவிர @not-only-with(மட்டுமல்ல,-உம்)
    adding-a-point.2:
      say: S சூரிய=solar ஆற்றல்=energy | M நிலக்கரியை=coal விடச்=than | C சுத்தமானது=clean மட்டுமல்ல=only+not@not-only-with(மட்டுமல்ல,-உம்) , | Cb மலிவானதும்=cheap+also [ கூட=also:கூட ] .
      also: M S C , Cb
    adding-a-point.3:
      say: S [ நீங்கள்=you:நீங்கள் ] | O2 பிரச்சினையைக்=problem | V2 கண்டறிந்தது=identify+VERBAL_NOUN | L2 மட்டுமல்லாமல்=only+not@not-only-with(மட்டுமல்லாமல்,-உம்) , | O தீர்வையும்=solution+also | V கண்டுபிடித்தீர்கள்=find .
      also: O2 V2 L2 , (S O) V
      not: கண்டறிந்தது > கண்டறிந்த / கண்டறி / கண்டறியும் @verb-form-before(மட்டுமல்லாமல்,VERBAL_NOUN)
    adding-a-point.4:
      say: S தடுப்பூசிகள்=vaccine+PLURAL | O நம்=our:நம் குழந்தைகளை=child+PLURAL மட்டுமல்ல=only+not@not-only-with(மட்டுமல்ல,-உம்) , | Ob முழுச்=whole சமூகத்தையும்=community+also | V பாதுகாக்கின்றன=protect .
      also: O , Ob S V
      not: சமூகத்தையும் > சமூகமும் / சமூகத்துக்கும் / சமூகத்தாலும் @object-case(ACCUSATIVE)
    adding-a-point.5:
      say: S அவள்=she | C என்=my சக_ஊழியர்=colleague மட்டுமல்ல=only+not@not-only-with(மட்டுமல்ல,-உம்) , | Cb [ மிக=most ] நெருங்கிய=close-adj தோழியும்=friend:தோழி+also [ கூட=also:கூட ] .
      also: அவள் சக ஊழியர் மட்டுமல்ல, என் மிக நெருங்கிய தோழியும் கூட.
    one-or-none.1:
      say: S [ நாம்=we:நாம் ] | O மாநாட்டைத்=conference | V தள்ளிவைக்கலாம்=postpone+can:-லாம் | L2 அல்லது=or@either-or-with(அல்லது) | O2 [ அதை=it ] | M2 இணையத்தில்=online | V2 நடத்தலாம்=hold-event+can:-லாம் .
      clauses: 2=main
      also: S O V L2 M2 O2 V2
    one-or-none.2:
      say: M வாக்குவாதத்துக்கு=argument-quarrel+for:-க்கு | E எனக்கு=i+DATIVE | S நேரமோ=time+or:-ஓ>time+neither@neither-nor-with(-ஓ_…_-ஓ_இல்லை) | Sb தெம்போ=energy:தெம்பு+or:-ஓ>energy+nor | V இல்லை=exist+not>have+not .
      also: (M E) S Sb V / (M E) , Sb S V / M S Sb E V
      not: இல்லை > இருக்கிறது / இருக்கின்றன / அல்ல @neither-nor-with(-ஓ_…_-ஓ_இல்லை)
    one-or-none.3:
      say: S [ நீங்கள்=you:நீங்கள் ] | O [ உங்கள்=your:உங்கள் ] விண்ணப்பத்தை/விண்ணப்பத்தைச்=application | M இணையத்திலோ=online+or:-ஓ@either-or-with(-ஓ_…_-ஓ) | Mb நேரிலோ=in-person+or:-ஓ | V சமர்ப்பிக்கலாம்=submit+can:-லாம் .
      also:
        - (S O) (M Mb) V / O (M Mb) S V
        - நீங்கள் இணையத்திலோ நேரிலோ உங்கள் விண்ணப்பத்தைச் சமர்ப்பிக்கலாம்.
        - நீங்கள் நேரிலோ இணையத்திலோ உங்கள் விண்ணப்பத்தைச் சமர்ப்பிக்கலாம்.
        - இணையத்திலோ நேரிலோ நீங்கள் உங்கள் விண்ணப்பத்தைச் சமர்ப்பிக்கலாம்.
        - நேரிலோ இணையத்திலோ நீங்கள் உங்கள் விண்ணப்பத்தைச் சமர்ப்பிக்கலாம்.
      not: நேரிலோ > நேரிலும் / நேரிலா / நேரிலே @either-or-with(-ஓ_…_-ஓ)
    one-or-none.4:
      say: S விற்பனையாளரோ=seller+or:-ஓ>seller+neither@neither-nor-with(-ஓ_…_-ஓ_இல்லை) | Sb தயாரிப்பாளரோ=manufacturer+or:-ஓ>manufacturer+nor | R என்=my புகாருக்குப்=complaint+to | V பதிலளிக்கவில்லை=answer+not .
      also: Sb S R V
      not: தயாரிப்பாளரோ > தயாரிப்பாளரும் / தயாரிப்பாளரா / தயாரிப்பாளர் @neither-nor-with(-ஓ_…_-ஓ_இல்லை)
    one-or-none.5:
      say: L@linker-first [ ஒன்று=either ] | S இந்த=this வெப்பமானி=thermometer | C பழுதாக=faulty | V இருக்கிறது=be , | L2 அல்லது=or@either-or-with(ஒன்று_…_அல்லது) | E2 உனக்கு=you+DATIVE | S2 அதிகக்=high காய்ச்சல்=fever | V2 [ இருக்கிறது=exist>have ] .
      clauses: 2=main
      also: L E2 S2 V2 , L2 S C V
    story.1:
      say: P டாமின்=tom+of புதிய=new இனிப்பில்=dessert+in | S பீச்_பழம்=peach மட்டுமல்ல=only+not , | Sb ஆலிவும்=olive+also | V இருக்கிறது=exist>contain .
    story.2:
      say: E மியாவாலோ=mia+or:-ஓ லியோவாலோ=leo+or:-ஓ | O ஒரு=one கரண்டிக்கு=spoonful மேல்=over>more+than | V சாப்பிட=eat முடியவில்லை=can+not .
    story.3:
      say: X உண்மையைச்_சொன்னால்=frankly , | S நீ=you | O செய்முறையை=recipe | V மாற்ற=change வேண்டும்=must , | L2 அல்லது=or | O2 இன்னும்=more:இன்னும் தைரியமான=brave நண்பர்களைத்=friend+PLURAL | V2 தேட=look-for>find வேண்டும்=must .
      clauses: 2=main
    story.4:
      say: S சற்று=slightly மனம்=mind புண்பட்ட=offended டாம்=tom , | O2 கொஞ்சம்=some வினிகர்=vinegar | V2 சேர்த்து=add+CONVERB , | O இனிப்பை=dessert | C சாலட்டாகப்=salad+as | V பரிமாறுகிறான்=serve .
    story.5:
      say: S நண்பர்கள்=friend+PLURAL | O2 எல்லாவற்றையும்=everything | V2 சாப்பிட்டுவிட்டு=eat+CONVERB , | O அவனை=he | C மேதை=genius | V என்கிறார்கள்=say:என்>call-name .
  questions:
    - டாம் அதில் எதைச் சேர்க்கிறான்? | வினிகர். | தேன். | பாலேடு.
    - சாலட்டைப் பற்றி மியாவும் லியோவும் என்ன நினைக்கிறார்கள்? | அது அருமையாக இருக்கிறது. | அது மிகவும் புளிக்கிறது. | அது மிகவும் இனிக்கிறது.

adding-detail:
  title: விவரம் சேர்த்தல்
  patterns:
    owner-or-place:
      name: உடைமையையோ இடத்தையோ வைத்து விவரித்தல்
      shape:
        - S V+அ இடம்
        - S V ; அவருடைய S V
      notes: relative-by-verb-form(-அ) where-clause-with(கழித்த_குடில்) whose-with(அவருடைய)
    extra-information:
      name: போகிற போக்கில் தகவல் சேர்த்தல்
      shape:
        - O V+அ S V
        - C+ஆன S V
      notes: extra-information relative-before-noun modifier-linker(-ஆன)
  sentences:
    owner-or-place.1:
      say: E எனக்கு=i+DATIVE | S ஒரு=INDEFINITE சக_ஊழியர்=colleague | V இருக்கிறார்=exist>have ; | S2 அவருடைய=her:அவருடைய>whose-link@whose-with(அவருடைய) மகள்=daughter | O2 செல்லோ=cello | V2 வாசிக்கிறாள்=play-music .
      clauses: 2=main
      also: S E V ; S2 O2 V2
      not: அவருடைய > யாருடைய @word-for-this-sense(அவருடைய,யாருடைய) / அவரை / அவரில் @owner-case(GENITIVE)
    owner-or-place.2:
      say: S2 [ நாங்கள்=we ] | O2 [ எங்கள்=our ] முதல்=first கோடைக்காலத்தை=summer | M2 ஒன்றாகக்=together:ஒன்றாக | V2 கழித்த=spend-time+ATTRIBUTIVE@where-clause-with(கழித்த) | S குடில்=cottage | C இதுதான்=this:இது+EMPHASIS .
      clauses: 2=in-S
      also: ((S2 O2)-M2-V2-S C)
      not: கழித்த > கழித்தோம் / கழித்து / கழிக்க @relative-by-verb-form(கழித்த)
    owner-or-place.3:
      say: S2 விமானம்=flight | V2 ரத்துசெய்யப்பட்ட=cancel+PASSIVE+ATTRIBUTIVE@relative-by-verb-form(-அ) | E பயணிகளுக்கு/பயணிகளுக்குக்=passenger+PLURAL+DATIVE | S இழப்பீடு=compensation | V கிடைக்கும்=receive:கிடை .
      clauses: 2=in-E
      also: இழப்பீடு, விமானம் ரத்துசெய்யப்பட்ட பயணிகளுக்குக் கிடைக்கும்.
      not: ரத்துசெய்யப்பட்ட > ரத்துசெய்யப்பட்டது / ரத்துசெய் / ரத்துசெய்யப்பட்டதை @relative-by-verb-form(ரத்துசெய்யப்பட்ட)
    owner-or-place.4:
      say: O2 ஸ்கூட்டர்=scooter | V2 வாடகைக்கு_எடுக்கக்கூடிய=rent-verb+can:-கூடிய+ATTRIBUTIVE@where-clause-with(-கூடிய) | S இடம்=place [ ஏதாவது=any:ஏதாவது ] | E [ உங்களுக்குத்=you:நீங்கள்+DATIVE ] | V தெரியுமா=know+QUESTION ?
      clauses: 2=in-S
      also: ஸ்கூட்டர் வாடகைக்கு எடுக்கக்கூடிய ஏதாவது இடம் உங்களுக்குத் தெரியுமா?
    owner-or-place.5:
      say: S லியோ=leo | O [ ஓர்=INDEFINITE ] எழுத்தாளரைப்=author | V பேட்டியெடுத்தான்=interview-verb ; | S2 அவருடைய=his:அவருடைய>whose-link@whose-with(அவருடைய) முதல்=first நாவல்=novel | V2 அமோகமாக_விற்றது=much:அமோகமாக+sell>bestseller+become .
      clauses: 2=main
    extra-information.1:
      say: C2@relative-before-noun ஓய்வுபெற்ற=retired பொறியாளரான=engineer+be+ATTRIBUTIVE@extra-information | S [ என்=my ] பக்கத்து_வீட்டுக்காரர்=neighbor | O [ என்=my ] தொலைநோக்கியைப்=telescope | V பழுதுபார்த்தார்=repair .
      clauses: 2=in-S
      not: பொறியாளரான > பொறியாளரை / பொறியாளருக்கு / பொறியாளரில் @modifier-linker(-ஆன)
    extra-information.2:
      say: T2 பல=many பத்தாண்டுகளாகக்=decade+for-duration | C2 காலியாக=empty | V2 இருந்த=be+ATTRIBUTIVE@extra-information | S பழைய=old ஆலை=mill | T இப்போது=now | C [ ஓர்=INDEFINITE ] அருங்காட்சியகம்=museum .
      clauses: 2=in-S
      also: T , T2 C2 V2 S C
      not: இருந்த > இருந்தால் / இருக்க / இருப்பதை @relative-by-verb-form(இருந்த)
    extra-information.3:
      say: O2 யாரையும்=anyone | T2 அரிதாகவே=seldom | V2 பாராட்டும்=praise+ATTRIBUTIVE@extra-information | S திருமதி_நோவாக்=ms-novak , | O என்=my கோட்டோவியத்தைத்=sketch | C தலைசிறந்த_படைப்பு=masterpiece | V என்றார்=say:என்>call-name .
      clauses: 2=in-S
      also: T2 O2 V2 S , O C V
    extra-information.4:
      say: S2 நான்=i | P2 இந்தியாவில்=india+in | V2 வாங்கிய=buy+ATTRIBUTIVE@extra-information | S இந்தத்=this துணி=fabric | M கையால்=hand+by | V சாயமிடப்பட்டது=dye+PASSIVE .
      clauses: 2=in-S
      also: P2 S2 V2 S M V
      not: வாங்கிய > வாங்கு / வாங்கி / வாங்க @relative-by-verb-form(வாங்கிய)
    extra-information.5:
      say: S2 [ தான்=self>he ] | T2 ஒருகாலத்தில்=once-formerly | O2 இதழியல்=journalism | V2 படித்த=study+ATTRIBUTIVE@extra-information | P கெய்ரோவுக்கு/கெய்ரோவுக்குத்=cairo+to | S லியோ=leo | T அடிக்கடி=often | V திரும்பிச்=return செல்கிறான்=go:செல் .
      clauses: 2=in-P
      also:
        - ((S2 T2)-O2-V2-P S) T V / (S2 T2) O2 V2 P T S V
        - லியோ அடிக்கடி, தான் ஒருகாலத்தில் இதழியல் படித்த கெய்ரோவுக்குத் திரும்பிச் செல்கிறான்.
        - லியோ அடிக்கடி, ஒருகாலத்தில் தான் இதழியல் படித்த கெய்ரோவுக்குத் திரும்பிச் செல்கிறான்.
    story.1:
      say: O2 பழைய=old புத்தகங்களை=book+PLURAL | V2 நேசிக்கும்=adore | S மியா=mia , | P சந்தையில்=market+at | Pb ஒரு=one புத்தகத்துக்குள்=book+into | O ஒரு=INDEFINITE புகைப்படத்தைக்=photo | V கண்டுபிடிக்கிறாள்=find .
      clauses: 2=in-S
    story.2:
      say: P அதில்=it+in , | S2 திரு._சில்வா=mr-silva | V2 வசிக்கும்=live | Pb வீட்டின்=house+of தாழ்வாரத்தில்=porch+on | S ஓர்=INDEFINITE இளம்=young பெண்=woman | V இருக்கிறாள்=be>show .
      clauses: 2=in-Pb
    story.3:
      say: S மியா=mia | O புகைப்படத்தைத்=photo | R திரு._சில்வாவிடம்=mr-silva | V கொண்டுவருகிறாள்=bring ; | S2 அவர்=he:அவர் | O2 அதை=it | M2 மௌனமாக=silence+ADVERBIAL | V2 உற்றுப்பார்க்கிறார்=gaze .
      clauses: 2=main
    story.4:
      say: S இவள்=this:இவள் | C என்=my மனைவி=wife ; | O2 இவளுக்குப்=she:இவள்>whose-link பிடித்த=favorite புத்தகத்தை=book | T2 நாற்பது=forty ஆண்டுகளுக்கு=year முன்பு=ago | R2 யாருக்கோ=someone+to | V2 இரவல்_கொடுத்தேன்=lend+i .
      clauses: 2=main
    story.5:
      say: T மறுநாள்=next:மறு+day காலை=morning , | S அவர்=he:அவர் | P தன்=his:தன் தாழ்வாரத்தில்=porch+on | M மியாவின்=mia+of குறிப்புடன்=note+with | O அந்தப்=that புத்தகத்தைப்=book | V பார்க்கிறார்=see>find .
  questions:
    - அந்தப் புத்தகத்துக்கு என்ன ஆகியிருந்தது? | திரு. சில்வா இரவல் கொடுத்திருந்தார். | அவருடைய மனைவி விற்றிருந்தார். | ஒரு திருடன் எடுத்துச்சென்றிருந்தான்.
    - மறுநாள் காலை திரு. சில்வா எதைப் பார்க்கிறார்? | மனைவிக்குப் பிடித்த புத்தகத்தை. | இன்னொரு புகைப்படத்தை. | ஒரு பழைய கடிதத்தை.

decisions:
  title: முடிவுகள்
  patterns:
    action-left-out:
      name: ஒரு செயலை மாற்றுவதும் விடுவதும்
      shape:
        - V+அதற்குப் பதிலாக , S V
        - V+ஆமல் S V
      notes: instead-with(பதிலாக) without-doing-with(-ஆமல்)
      forms:
        - வாங்கு → வாங்குவதற்குப் பதிலாக
        - படி → படிக்காமல்
    preferring-an-action:
      name: ஒன்றைவிட இன்னொன்றை விரும்புதல்
      shape: V+அதை விட V+அதையே விரும்புகிறேன்
      notes: preference-with(விட) action-as-noun-with(-அது)
      forms:
        - நட → நடப்பது → நடப்பதை விட
  sentences:
    action-left-out.1:
      say: O2 புதிய=new மடிக்கணினி=laptop | V2 வாங்குவதற்குப்=buy+VERBAL_NOUN+DATIVE | L2 பதிலாக=instead-of@instead-with(பதிலாக) , | S [ நான்=i ] | O பழையதைப்=old+NOMINALIZER | V பழுதுபார்த்தேன்=repair .
      also: S O2 V2 L2 , O V
      not: வாங்குவதற்குப் > வாங்க / வாங்கி / வாங்குவதைப் @postposition-takes-case(பதிலாக,DATIVE)
    action-left-out.2:
      say: S [ அவன்=he ] | O2 வழக்கறிஞரைக்=lawyer | V2 கலந்தாலோசிக்காமல்=consult+without:-ஆமல்@without-doing-with(-ஆமல்) | P வாடகை_ஒப்பந்தத்தில்=lease+in | V கையெழுத்திட்டான்=sign .
      also: (S O2-V2 P) V
    action-left-out.3:
      say: S நாம்=we:நாம் | O2 ஒருவரையொருவர்=each-other | V2 குறைசொல்வதற்குப்=blame+VERBAL_NOUN+DATIVE | L2 பதிலாக=instead-of@instead-with(பதிலாக) | V ஒத்துழைக்க=cooperate வேண்டும்=should .
      also: O2 V2 L2 S V
    action-left-out.4:
      say: O2 வசன_வரிகளைப்=subtitle+PLURAL | V2 படிக்காமல்=read+without:-ஆமல்@without-doing-with(-ஆமல்) | E [ உன்னால்=you+by ] | O இந்தத்=this திரைப்படத்தைப்=movie | V புரிந்துகொள்ள=understand முடியுமா=can+QUESTION ?
      also: E O2 V2 O V
      not: படிக்காமல் > படிக்க இல்லாமல் / படிக்கவில்லை / படிக்காதே @without-doing-with(-ஆமல்)
    action-left-out.5:
      say: S [ அவர்கள்=they ] | O2 [ தங்கள்=their:தங்கள் ] பியானோவை=piano | V2 விற்பதற்குப்=sell+VERBAL_NOUN+DATIVE | L2 பதிலாக=instead-of@instead-with(பதிலாக) , | O [ அதை/அதைப்=it ] | R ஒரு=INDEFINITE பள்ளிக்கு=school+to | V நன்கொடையாகக்_கொடுத்தார்கள்=donate .
      also:
        - (S O2) V2 L2 , (O R) V / O2 V2 L2 , (S O R) V
        - அவர்கள் தங்கள் பியானோவை விற்பதற்குப் பதிலாக, அதைப் பள்ளிக்கு நன்கொடையாகக் கொடுத்தார்கள்.
        - தங்கள் பியானோவை விற்பதற்குப் பதிலாக, அவர்கள் அதைப் பள்ளிக்கு நன்கொடையாகக் கொடுத்தார்கள்.
      not: விற்பதற்குப் > விற்க / விற்ற / விற்பதைப் @postposition-takes-case(பதிலாக,DATIVE)
    preferring-an-action.1:
      say: M2 நெரிசலான=crowded பேருந்தில்=bus+in | V2 போவதை=take-transport+VERBAL_NOUN | L2 விட=than@preference-with(விட) | S [ நான்=i ] | O நடப்பதையே=walk+VERBAL_NOUN+EMPHASIS | V விரும்புகிறேன்=prefer .
      also: S M2 V2 L2 O V / M2 V2 L2 O S V
      not: போவதை > போக / போவதற்கு / போய் @postposition-takes-case(விட,ACCUSATIVE)
    preferring-an-action.2:
      say: S [ நீ=you ] | O வெங்காயம்=onion | V நறுக்க=chop விரும்புகிறாயா=prefer+QUESTION , | L2 [ அல்லது=or ] | O2 உருளைக்கிழங்கைத்=potato | V2 தோலுரிக்க=peel விரும்புகிறாயா=prefer+QUESTION@either-or-with(-ஆ_…_-ஆ) ?
      clauses: 2=main
      also: S O2 V2 , L2 O V
    preferring-an-action.3:
      say: S பல=many ஊழியர்கள்=employee+PLURAL | T2 தினமும்=every+day:தினம் | V2 வேலைக்குப்_போய்வருவதை=commute+VERBAL_NOUN | L2 விட=than@preference-with(விட) | O வீட்டிலிருந்து=home+from வேலை_செய்வதையே=work+VERBAL_NOUN+EMPHASIS | V விரும்புகிறார்கள்=prefer .
      also: T2 V2 L2 , (S O) V
    preferring-an-action.4:
      say: O2 [ எங்கள்=our ] வாடிக்கையாளர்களை=client+PLURAL | V2 ஏமாற்றுவதை=deceive+VERBAL_NOUN | L2 விட=than@preference-with(விட) , | S [ நாங்கள்=we ] | O பணத்தை=money இழப்பதையே=lose+VERBAL_NOUN+EMPHASIS | V விரும்புவோம்=prefer .
      also: S O2 V2 L2 , O V / O2 V2 L2 , O S V
      not: ஏமாற்றுவதை > ஏமாற்றும் / ஏமாற்றுவதற்கு / ஏமாற்று @postposition-takes-case(விட,ACCUSATIVE)
    preferring-an-action.5:
      say: S சாரா=sara | M2 பிரச்சினைகளைப்=problem+PLURAL பற்றிப்=about | V2 புகார்_செய்வதை=complain+VERBAL_NOUN | L2 விட=than@preference-with(விட) , | O [ அவற்றைத்=they:அவை ] தீர்ப்பதையே=solve+VERBAL_NOUN+EMPHASIS | V விரும்புகிறாள்=prefer .
      also: M2 V2 L2 , (S O) V
      not: புகார்_செய்வதை > புகார்_செய்யும் / புகார்_செய்வதற்கு / புகார்_செய் @postposition-takes-case(விட,ACCUSATIVE)
    story.1:
      say: S கனடாவின்=canada+of புகழ்பெற்ற=prestigious மருத்துவமனை=hospital ஒன்று=one , | R சாராவுக்கு=sara+to | O நல்ல_சம்பளமுள்ள=well-paid இயக்குநர்=director வேலையை=job | V வழங்க=offer முன்வருகிறது=offer:முன்வா .
    story.2:
      say: V2 கொண்டாடுவதற்குப்=celebrate | L2 பதிலாக=instead-of , | S அவள்=she | O3 ஒரு=one வார்த்தையும்=word+even | V3 பேசாமல்=speak+without:-ஆமல்>say+without | O மொட்டைமாடியைப்=terrace | V பெருக்குகிறாள்=sweep .
    story.3:
      say: X உண்மையைச்_சொன்னால்=frankly , | T2 நாள்=day முழுவதும்=throughout>all | P2 கூட்டங்களில்=meeting+in | V2 உட்கார்வதை=sit | L2 விட=than | O நோயாளிகளுக்குச்=patient+to சிகிச்சையளிப்பதையே=treat-medically | V விரும்புகிறேன்=prefer+i .
    story.4:
      say: L அப்படியானால்=then:அப்படியானால் , | S2 நீ=you | C2 மகிழ்ச்சியாக=happy | V2 இருக்கும்=be | P ஊரிலேயே=town+in+EMPHASIS | V தங்கிவிடுவோம்=stay+we .
      clauses: 2=in-P
    story.5:
      say: S சாரா=sara | V நிம்மதியடைகிறாள்=relieved ; | X3 எப்படியும்=anyway | O3 தங்கள்=their:தங்கள் பாஸ்போர்ட்டுகளைத்=passport+PLURAL | V3 தொலைத்துவிட்டதாக=lose:தொலை+that-clause:-அதாக | S2 உமர்=omar | V2 ஒப்புக்கொள்கிறான்=confess .
      clauses: 2=main 3=O2
  questions:
    - சாரா ஏன் அந்த வேலையை விரும்பவில்லை? | நோயாளிகளுக்குச் சிகிச்சையளிப்பதையே விரும்புகிறாள். | சம்பளம் குறைவு. | கனடாவில் குளிர் அதிகம்.
    - உமர் எதை ஒப்புக்கொள்கிறான்? | பாஸ்போர்ட்டுகளைத் தொலைத்ததை. | டிக்கெட்டுகளை வாங்கியதை. | விமானத்தில் போகப் பயப்படுவதை.

in-a-meeting:
  title: கூட்டத்தில்
  patterns:
    said-or-believed:
      name: சொல்லப்படுவதும் நம்பப்படுவதும்
      shape: S V என்று சொல்லப்படுகிறது
      notes: hearsay-with(சொல்லப்படுகிறது) passive-with(-படு)
      forms:
        - நம்பு → நம்பப்படுகிறது
        - எதிர்பார் → எதிர்பார்க்கப்படுகிறது
    recommending-and-insisting:
      name: பரிந்துரைப்பதும் வலியுறுத்துவதும்
      shape: S V+அ வேண்டும் என்று S V
      notes: ask-someone-with(வேண்டும்_என்று) content-before-verb
  sentences:
    said-or-believed.1:
      say: S2 புதிய=new இயக்குநர்=director | C2 மிகவும்=very கறாரானவர்=demanding | L2 என்று=that-clause | V சொல்லப்படுகிறது=say+PASSIVE@hearsay-with(சொல்லப்படுகிறது) .
      clauses: 2=S
      not: சொல்லப்படுகிறது > சொல்கிறது @passive-with(-படு) / சொல்லிப்படுகிறது / சொல்படுகிறது @verb-form-before(-படு,INFINITIVE)
    said-or-believed.2:
      say: T2 அடுத்த=next ஆண்டு=year | S2 நம்=our:நம் லாபம்=profit | M2 கணிசமாக=significantly | V2 உயரும்=rise | L2 என்று=that-clause | V எதிர்பார்க்கப்படுகிறது=expect+PASSIVE@hearsay-with(எதிர்பார்க்கப்படுகிறது) .
      clauses: 2=S
      also: (T2 S2 M2) V2 L2 V
    said-or-believed.3:
      say: S2 பழுதான=faulty கேபிள்=cable | O2 தீ_விபத்தை/தீ_விபத்தைப்=fire-blaze | V2 ஏற்படுத்தியது=cause | L2 என்று=that-clause | V நம்பப்படுகிறது=believe+PASSIVE@hearsay-with(நம்பப்படுகிறது) .
      clauses: 2=S
      also:
        - O2 V2 S2 L2 V
        - தீ விபத்தைப் பழுதான கேபிள் ஏற்படுத்தியது என்று நம்பப்படுகிறது.
      not: நம்பப்படுகிறது > நம்புகிறது @passive-with(-படு) / நம்பிப்படுகிறது / நம்புப்படுகிறது @verb-form-before(-படு,INFINITIVE)
    said-or-believed.4:
      say: S2 இரண்டு=two பெருநிறுவனங்களும்=corporation+PLURAL | O2 இணைப்புக்குத்=merger+for:-க்கு | V2 திட்டமிடுவதாகத்=plan-verb+that-clause:-அதாக | V தெரிவிக்கப்படுகிறது=report-verb+PASSIVE@hearsay-with(தெரிவிக்கப்படுகிறது) .
      clauses: 2=S
    said-or-believed.5:
      say: E2 [ இந்தத்=this ] திட்டத்துக்குப்=project+DATIVE | S2 பத்தாண்டுகள்=decade | V2 ஆகும்=take-time | L2 என்று=that-clause | V மதிப்பிடப்படுகிறது=estimate+PASSIVE@hearsay-with(மதிப்பிடப்படுகிறது) .
      clauses: 2=S
      not: என்று > என்ற / என்றால் / அது @that-clause-with(என்று)
    recommending-and-insisting.1:
      say: S2 [ நீங்கள்=you:நீங்கள் ] | O2 [ உங்கள்=your:உங்கள் ] தரவுகளைக்=data | V2 காப்புப்பிரதி=backup எடுக்க=take>make வேண்டும்=should@ask-someone-with(வேண்டும்_என்று) | L2 என்று=that-clause | S [ நான்=i ] | V பரிந்துரைக்கிறேன்=recommend .
      clauses: 2=O
      also: S , S2 O2 V2 L2 V
    recommending-and-insisting.2:
      say: S2 ஒவ்வொரு=every ஊழியரும்=employee | M2 நேரம்_தவறாமல்=punctual | V2 வர=come>be வேண்டும்=must@ask-someone-with(வேண்டும்_என்று) | L2 என்று=that-clause | S திருமதி_நோவாக்=ms-novak | V வலியுறுத்துகிறார்=insist .
      clauses: 2=O
      also: ((S2 M2)-V2-L2 S) V
      not: வர > வா / வந்து / வரும் @verb-form-before(வேண்டும்,INFINITIVE)
    recommending-and-insisting.3:
      say: S2 [ நாம்=we:நாம் ] | O2 விளம்பரப்=advertising பிரச்சாரத்தை/பிரச்சாரத்தைத்=campaign | T2 வசந்தகாலம்=spring வரை=until | V2 தள்ளிவைக்கலாம்=postpone@suggestion-with(-லாம்) | L2 என்று=that-clause | S [ நான்=i ] | V பரிந்துரைக்கிறேன்=suggest .
      clauses: 2=O
      also:
        - ((S2 O2)-T2-V2-L2 S) V / O2 T2 S2 V2 L2 S V
        - நாம் வசந்தகாலம் வரை விளம்பரப் பிரச்சாரத்தைத் தள்ளிவைக்கலாம் என்று நான் பரிந்துரைக்கிறேன்.
        - வசந்தகாலம் வரை நாம் விளம்பரப் பிரச்சாரத்தைத் தள்ளிவைக்கலாம் என்று நான் பரிந்துரைக்கிறேன்.
        - நான், நாம் வசந்தகாலம் வரை விளம்பரப் பிரச்சாரத்தைத் தள்ளிவைக்கலாம் என்று பரிந்துரைக்கிறேன்.
    recommending-and-insisting.4:
      say: S2 நிறுவனம்=company | O2 [ தங்கள்=their:தங்கள் ] ஊதியத்தை=wage | V2 உயர்த்த=raise வேண்டும்=must@ask-someone-with(வேண்டும்_என்று) | L2 என்று=that-clause | S தொழிலாளர்கள்=worker+PLURAL | V கோரினார்கள்=demand .
      clauses: 2=O
      also: ((S2 O2)-V2-L2 S) V
      not: உயர்த்த > உயர @transitive-pair(உயர்,உயர்த்து) / உயர்த்து / உயர்த்தி @verb-form-before(வேண்டும்,INFINITIVE)
    recommending-and-insisting.5:
      say: S2 நான்=i | O2 வேறு=other:வேறு விநியோகஸ்தரைத்=supplier | V2 தேட=look-for வேண்டும்=should@ask-someone-with(வேண்டும்_என்று) | L2 என்று=that-clause | S [ நீங்கள்=you:நீங்கள் ] | V பரிந்துரைக்கிறீர்களா=recommend+QUESTION ?
      clauses: 2=O
      also: S , S2 O2 V2 L2 V
      not: தேட > தேடு / தேடி / தேடுகிறேன் @verb-form-before(வேண்டும்,INFINITIVE)
    story.1:
      say: E2 பணக்கார=wealthy வங்கியாளரான=banker புதிய=new வாடிக்கையாளருக்குக்=client+DATIVE | S2 காத்திருப்பது=wait | V2 பிடிக்கவே_பிடிக்காது=like+not+EMPHASIS>hate | L2 என்று=that-clause | V சொல்லப்படுகிறது=say+PASSIVE .
      clauses: 2=S
    story.2:
      say: T2 நாளை=tomorrow | T2b சரியாக=precisely ஒன்பது=nine மணிக்கு=oclock+at | S2 நீங்கள்=you:நீங்கள் | P2 இங்கே=here | V2 இருக்க=be வேண்டும்=must | L2 என்று=that-clause | V வலியுறுத்துகிறேன்=insist+i .
      clauses: 2=O
    story.3:
      say: S மியா=mia | T2 இருபது=twenty நிமிடம்=minute தாமதமாக=late-adv | V2 வந்து=come+CONVERB>arrive , | M பதற்றத்துடன்=nervously | P காலியான=empty கூட்ட_அறைக்குள்=conference-room+into | V நுழைகிறாள்=enter .
    story.4:
      say: M என்னால்=i+because-of:-ஆல் | S நாம்=we:நாம் | O வாடிக்கையாளரை=client | V இழந்துவிட்டோமா=lose+QUESTION ?
    story.5:
      say: S அவர்=he:அவர் | T பத்து=ten மணிக்குத்தான்=oclock+at | V வரவிருக்கிறார்=come+FUTURE>expect ; | O3 உங்களை=you:நீங்கள் | M3 நன்றாகத்=well | V3 தெரியும்=know என்பதால்=because:என்பதால் | O2 ஒன்பது=nine என்று=QUOTATIVE | V2 சொன்னேன்=say+i .
      clauses: 2=main 3=under-2
  questions:
    - மியா எவ்வளவு தாமதமாக வருகிறாள்? | இருபது நிமிடம். | ஐந்து நிமிடம். | ஒரு மணி நேரம்.
    - வாடிக்கையாளர் ஏன் அங்கே இல்லை? | கூட்டம் பிறகுதான் தொடங்குகிறது. | அவர் ஏற்கெனவே போய்விட்டார். | அவர் ரயிலைத் தவறவிட்டார்.

two-sides:
  title: இரண்டு பக்கங்கள்
  patterns:
    contrasting-facts:
      name: இரண்டு செய்திகளை வேறுபடுத்துதல்
      shape: S V , ஆனால் S+ஓ V
      notes: whereas-with(-ஓ) contrast-with(ஆனால்)
      forms:
        - அண்ணன் → அண்ணனோ
    despite-obstacles:
      name: தடையையும் மீறி நடப்பது
      shape:
        - S V+போதிலும் , S V
        - S V+ஆலும் , S V
      notes: despite-with(-போதிலும்) even-if-with(-ஆலும்)
  sentences:
    contrasting-facts.1:
      say: S உமர்=omar | C நம்பிக்கைவாதி=optimist , | L2 [ ஆனால்=whereas ] | S2 அவனுடைய=his மனைவியோ=wife+CONTRAST@whereas-with(-ஓ) | C2 அவநம்பிக்கைவாதி=pessimist .
      clauses: 2=main
      not: மனைவியோ > மனைவியா @whereas-with(-ஓ) / மனைவியை / மனைவியின் @subject-case(NOMINATIVE)
    contrasting-facts.2:
      say: E எனக்குத்=i+DATIVE | S தற்காலக்=contemporary கட்டடக்கலை=architecture | V பிடிக்கும்=like , | L2 [ ஆனால்=whereas ] | S2 [ என்=my ] அண்ணனோ=older-brother+CONTRAST@whereas-with(-ஓ) | O2 இடைக்காலக்=medieval கோட்டைகளை=castle+PLURAL | V2 விரும்புகிறான்=prefer .
      clauses: 2=main
    contrasting-facts.3:
      say: S நகர்ப்புற=urban மக்கள்தொகை=population | V வளர்கிறது=grow , | L2 [ ஆனால்=whereas ] | S2 கிராமப்புற=rural மக்கள்தொகையோ=population+CONTRAST@whereas-with(-ஓ) | V2 குறைகிறது=diminish>shrink .
      clauses: 2=main
      also: கிராமப்புற மக்கள்தொகை குறைகிறது, ஆனால் நகர்ப்புற மக்கள்தொகையோ வளர்கிறது.
    contrasting-facts.4:
      say: E உனக்கு=you+DATIVE | S நிலையான=fixed சம்பளம்=salary | V இருக்கிறது=exist>have , | L2 [ ஆனால்=whereas ] | S2 என்=my வருமானமோ=income+CONTRAST@whereas-with(-ஓ) | T2 ஒவ்வொரு=every மாதமும்=month | V2 மாறுகிறது=change-intransitive .
      clauses: 2=main
      also: E S V , L2 T2 S2 V2
      not: வருமானமோ > வருமானமா @whereas-with(-ஓ) / வருமானத்தை / வருமானத்தின் @subject-case(NOMINATIVE)
    contrasting-facts.5:
      say: S ஆந்தைகள்=owl+PLURAL | T வழக்கமாக=usually | Tb இரவில்=night+at | V வேட்டையாடும்=hunt , | L2 [ ஆனால்=whereas ] | S2 கழுகுகளோ=eagle+CONTRAST@whereas-with(-ஓ) | T2 பகலில்=daytime+in | V2 வேட்டையாடும்=hunt .
      clauses: 2=main
      also: (S T Tb) V , L2 S2 T2 V2
      not: கழுகுகளோ > கழுகுகளா @whereas-with(-ஓ) / கழுகுகளுக்கு / கழுகுகளின் @subject-case(NOMINATIVE)
    despite-obstacles.1:
      say: S2 பலத்த=heavy-intense மழை=rain | V2 பெய்தபோதிலும்=rain-verb+despite@despite-with(-போதிலும்) , | S [ அவள்=she ] | O [ தன்=her:தன் ] முதல்=first மாரத்தானை=marathon | V [ ஓடி=run ] முடித்தாள்=finish .
      also: S , S2 V2 , O V / S2 V2 , O S V
      not: பெய்தபோதிலும் > பெய்துபோதிலும் / பெய்யபோதிலும் @verb-form-before(-போதிலும்,ATTRIBUTIVE) / பெய்தால் @despite-with(-போதிலும்)
    despite-obstacles.2:
      say: S2 யாரும்=anyone>nobody | O2 என்=my நாவலை=novel | V2 வெளியிடாவிட்டாலும்=publish+not+even-if@even-if-with(-ஆலும்) , | S [ நான்=i ] | M தொடர்ந்து=continue | V எழுதுவேன்=write .
      also: (S2 O2) V2 , (S M) V / S , (S2 O2) V2 , M V
    despite-obstacles.3:
      say: S2 ஓய்வூதியம்=pension | C2 குறைவாக=modest-small | V2 இருந்தபோதிலும்=be+despite@despite-with(-போதிலும்) , | S [ அவர்=he:அவர் ] | R பக்கத்து_வீட்டுக்காரர்களுக்கு/பக்கத்து_வீட்டுக்காரர்களுக்குத்=neighbor+PLURAL+to | T எப்போதும்=always | M தாராளமாக=generously | V உதவுகிறார்=help .
      also:
        - S2 C2 V2 , R (S T) M V / S S2 C2 V2 , R T M V / (S S2-C2-V2) , T M , R V
        - ஓய்வூதியம் குறைவாக இருந்தபோதிலும், அவர் எப்போதும் பக்கத்து வீட்டுக்காரர்களுக்குத் தாராளமாக உதவுகிறார்.
        - ஓய்வூதியம் குறைவாக இருந்தபோதிலும், எப்போதும் அவர் பக்கத்து வீட்டுக்காரர்களுக்குத் தாராளமாக உதவுகிறார்.
        - அவர் ஓய்வூதியம் குறைவாக இருந்தபோதிலும், எப்போதும் பக்கத்து வீட்டுக்காரர்களுக்குத் தாராளமாக உதவுகிறார்.
      not: இருந்தபோதிலும் > இருந்துபோதிலும் / இருக்கபோதிலும் @verb-form-before(-போதிலும்,ATTRIBUTIVE) / இருப்பதை @despite-with(-போதிலும்)
    despite-obstacles.4:
      say: S2 விதிகள்=rule+PLURAL | C2 அபத்தமாகத்=absurd | V2 தோன்றினாலும்=seem+even-if@even-if-with(-ஆலும்) , | S [ நீங்கள்=you-plural ] | R [ அவற்றுக்குக்=they:அவை+to ] | V கட்டுப்பட=obey வேண்டும்=must .
      also: S , S2 C2 V2 , R V
      not: தோன்றினாலும் > தோன்றாலும் / தோன்று / தோன்றும் @even-if-with(தோன்றினாலும்)
    despite-obstacles.5:
      say: S2 பல=several பின்னடைவுகள்=setback+PLURAL | V2 இருந்தபோதிலும்=be+despite@despite-with(-போதிலும்) , | S [ நாங்கள்=we ] | M முடிவைப்=outcome பற்றி=about | T இன்னும்=still | C நம்பிக்கையுடன்=optimistic | V இருக்கிறோம்=be .
      also: S2 V2 , (S M T) C V / S , S2 V2 , (M T) C V
    story.1:
      say: S நீனா=nina | O நட்சத்திரங்களைப்=star+PLURAL | V பார்க்க=watch விரும்புகிறாள்=want:விரும்பு ; | S2 லியோவோ=leo+CONTRAST | P2 கணப்பின்=fireplace பக்கத்தில்=next-to | V2 இருக்க=be>stay விரும்புகிறான்=want:விரும்பு .
      clauses: 2=main
    story.2:
      say: M2 தனியாகப்=alone | V2 போக=go வேண்டியிருந்தாலும்=must+even-if | S நான்=i | P குன்றின்=hill மேலே=up | V போவேன்=go .
    story.3:
      say: S2 சில்லென்ற=icy காற்று=wind | V2 வீசியபோதிலும்=blow+despite , | S லியோ=leo | M3 ஓயாமல்=constantly | V3 முணுமுணுத்தபடி=grumble+CONVERB | O அவளுடைய=her தொலைநோக்கியைத்=telescope | V தூக்கிச்செல்கிறான்=carry .
    story.4:
      say: P உச்சியில்=top+at , | S அவன்=he | M2 தொலைநோக்கி=telescope வழியாகப்=through | V2 பார்த்து=look+CONVERB | M வியப்பில்=amazement+in | V வாய்பிளக்கிறான்=gasp .
    story.5:
      say: T இரண்டு=two மணி_நேரம்=hour கழித்து=later , | S நீனா=nina | M எப்படியாவது=desperately | P வீட்டுக்குப்=home+to | V போக=go விரும்புகிறாள்=want:விரும்பு ; | S2 லியோவோ=leo+CONTRAST | V2 கிளம்ப=leave மறுக்கிறான்=refuse .
      clauses: 2=main
  questions:
    - மேலே போகும் வழியில் லியோ என்ன செய்கிறான்? | தொலைநோக்கியைத் தூக்கிச்செல்கிறான். | பாட்டுப் பாடுகிறான். | புகைப்படம் எடுக்கிறான்.
    - கடைசியில் வீட்டுக்குப் போக விரும்புவது யார்? | நீனா. | லியோ. | இருவரும்.
