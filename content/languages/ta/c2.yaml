understatement:
  title: அடக்கிச் சொல்லுதல்
  patterns:
    double-negative:
      name: எதிரானதை மறுத்து உடன்படுதல்
      shape:
        - S V+ஆதது அல்ல
        - S V+ஆமல் இல்லை
      notes: double-negative
      forms:
        - முடியும் → முடியாதது அல்ல
        - அறிவோம் → அறியாமல் இல்லை
    dry-irony:
      name: நாசூக்காகக் கேலி செய்தல்
      shape:
        - S அப்படியொன்றும் C அல்ல
        - S C என்று சொல்ல முடியாது
      notes: understatement-with(அப்படியொன்றும்) understatement-with(என்று_சொல்ல_முடியாது)
  sentences:
    double-negative.1:
      say: T2 ஆண்டின்=year+of இந்தக்=this காலத்தில்=time:காலம்+at | S2 விலைகள்=price+PLURAL | V2 ஏறி_இறங்குவது=fluctuate+VERBAL_NOUN | C அசாதாரணமானது=unusual | X அல்ல=not:அல்ல@double-negative .
      clauses: 2=S
      also: S2 T2 V2 C X
    double-negative.2:
      say: P உங்கள்=your:உங்கள் முன்மொழிவில்=proposal+in | S சிறப்பு=merit | V இல்லாமல்=without இல்லை=be+not@double-negative , | L2 ஆனால்=but | E2 [ அதற்கு/அதற்குத்=it+DATIVE ] | S2 இன்னும்=more:இன்னும் யதார்த்தமான=realistic பட்ஜெட்=budget | V2 தேவை=need .
      clauses: 2=main
      also:
        - S P V , L2 E2 S2 V2
        - உங்கள் முன்மொழிவில் சிறப்பு இல்லாமல் இல்லை, ஆனால் இன்னும் யதார்த்தமான பட்ஜெட் அதற்குத் தேவை.
      not: இல்லாமல் > இல்லாத / இல்லாததால் / அல்ல @fixed-expression(இல்லாமல்_இல்லை)
    double-negative.3:
      say: T இப்போதும்கூட=now+even , | P இரண்டு=two குடும்பங்களுக்கும்=family+PLURAL இடையே=between | S சமரசம்=reconciliation | C முடியாதது=impossible | X அல்ல=not:அல்ல@double-negative .
      also: P S T C X / P , T , S C X
      not: முடியாதது > முடியாத / முடியாது / முடியவில்லை @verb-form-before(அல்ல,VERBAL_NOUN)
    double-negative.4:
      say: M2 [ என்=my ] மாணவப்=student பருவத்தை=times-period:பருவம்>year நினைத்து=think>for | E2 [ எனக்கு=i+DATIVE ] | S2 ஏக்கம்=nostalgia | V2 இல்லை=exist+not>feel+none | L2 என்று=that-clause | E [ என்னால்=i+by ] | V சொல்ல=say முடியாது=can+not@double-negative .
      clauses: 2=O
      also: ((M2 E2)-S2-V2-L2 E) V
    double-negative.5:
      say: O இப்படிப்பட்ட=such கடினமான=arduous பயணத்தின்=journey+of அபாயங்களை=risk+PLURAL | S நாங்கள்=we | V அறியாமல்=unaware இல்லை=be+not@double-negative .
      also: S O V
      not: அறியாமல் > அறியாத / அறியவில்லை / அறியாதே @fixed-expression(அறியாமல்_இல்லை)
    dry-irony.1:
      say: T2 ஒரே=one:ஒரே வாரத்தில்=week+in | O2 மூன்று=three குடைகளைத்=umbrella+PLURAL | V2 தொலைப்பது=lose:தொலை+VERBAL_NOUN , | C பிசகாத=infallible நினைவாற்றலுக்குச்=memory+for:-க்கு சான்று=proof | X அல்லவே=not:அல்ல+EMPHASIS>hardly-ironic@understatement-with(அல்லவே) .
      clauses: 2=S
      not: தொலைப்பது > தொலைத்து / தொலைக்கும் / தொலைக்க @action-as-noun-with(-அது)
    dry-irony.2:
      say: P2 விமான_நிலையத்துக்கும்=airport+and நெடுஞ்சாலைக்கும்=highway+and இடையே=between | V2 இருந்த=be | P எங்கள்=our ஹோட்டலில்=hotel+in | S அமைதியைத்=tranquil தவிர=anything-but:தவிர@understatement-with(தவிர_எல்லாம்) எல்லாம்=everything | V இருந்தது=be .
      clauses: 2=in-P
      also: நெடுஞ்சாலைக்கும் விமான நிலையத்துக்கும் இடையே இருந்த எங்கள் ஹோட்டலில் அமைதியைத் தவிர எல்லாம் இருந்தது.
      not: அமைதியைத் > அமைதியான / அமைதியின் / அமைதியால் @postposition-takes-case(தவிர,ACCUSATIVE)
    dry-irony.3:
      say: M உன்=your செய்தியைப்=message பார்த்தால்=judging-by , | S சுருக்கமாக=brevity எழுதுவது=write+VERBAL_NOUN | X அப்படியொன்றும்=hardly-ironic>exactly@understatement-with(அப்படியொன்றும்) | C உன்=your பெரிய=great-degree பலம்=strong-point | Xb அல்ல=not:அல்ல .
      also: M , X S C Xb
    dry-irony.4:
      say: S இரண்டு=two கேரட்டுகளும்=carrot+and | Sb ஓர்=one ஆறிய=cold:ஆறிய உருளைக்கிழங்கும்=potato+and | X அப்படியொன்றும்=hardly-ironic@understatement-with(அப்படியொன்றும்) | C ஆடம்பரமான=opulent இரவு_உணவு=dinner | Xb அல்ல=not:அல்ல .
      also: Sb S X C Xb
      not: அல்ல > ஆகும் / இருக்கிறது / உண்டு @negative-concord(அப்படியொன்றும்)
    dry-irony.5:
      say: S3 தொழில்நுட்பக்=technical கலைச்சொற்கள்=jargon | V3 நிறைந்த=full | S2 அவருடைய=her:அவருடைய விளக்கம்=explanation | R2 [ ஒரு=INDEFINITE ] புதியவருக்கு=beginner+to | C2 உதவியாக=helpful | V2 இருந்தது=be | L2 என்று=that-clause [ மட்டும்=only ] | V சொல்ல=say முடியாது=can+not>anything-but@understatement-with(என்று_சொல்ல_முடியாது) .
      clauses: 2=O 3=in-S2
      also: R2 , S3 V3 S2 C2 V2 L2 V
    story.1:
      say: T பல=many மணி_நேரக்=hour கடுமையான=painstaking உழைப்புக்குப்=work-noun:உழைப்பு பிறகு=after , | S உமர்=omar | R சாராவுக்கு=sara+to | O முற்றிலும்=completely கருத்துப்போன=black பிறந்தநாள்=birthday கேக்கைப்=cake | V பரிமாறினான்=serve .
    story.2:
      say: S இது=it:இது | X அப்படியொன்றும்=hardly-ironic | C தலைசிறந்த_படைப்பு=masterpiece | Xb அல்ல=not:அல்ல , | L2 ஆனால்=but | P2 நடுப்பகுதியில்=middle+in | S2 சுவை=flavor | M2 அறவே=entirely:அறவே | V2 இல்லாமல்=without இல்லை=be+not .
      clauses: 2=main
    story.3:
      say: S கோபமடைந்த=indignant உமர்=omar | O ஒரு=one துண்டை=slice | V வெட்ட=cut முயன்றான்=try ; | S2 கத்தி=knife | V2 உடைந்தது=break-intransitive .
      clauses: 2=main
    story.4:
      say: T பிறகு=then , | S2 சாரா=sara | T2 ஒரு=one வாரத்துக்கு=week முன்பே=earlier>beforehand | V2 ஆர்டர்_செய்திருந்த=order | M குறையற்ற=impeccable கேக்குடன்=cake+with | S டாம்=tom | V வந்துசேர்ந்தான்=arrive .
      clauses: 2=in-M
    story.5:
      say: X அன்பே=dear , | T பத்து=ten ஆண்டு=year மணவாழ்க்கைக்குப்=marriage பிறகு=after , | S இந்த=this விபரீதம்=calamity | C முற்றிலும்=wholly எதிர்பாராதது=unexpected | Xb அல்ல=not:அல்ல .
  questions:
    - உமர் ஒரு துண்டை வெட்ட முயன்றபோது என்ன நடந்தது? | கத்தி உடைந்தது. | தட்டு விழுந்தது. | அவன் விரலில் காயம் பட்டது.
    - டாம் ஏன் கேக் கொண்டுவந்தான்? | சாரா ஆர்டர் செய்திருந்தாள். | உமர் உதவி கேட்டிருந்தான். | அது உணவகத்தில் மிஞ்சியிருந்தது.

speeches:
  title: மேடைப் பேச்சு
  patterns:
    rhetorical-question:
      name: பதில் தேவைப்படாத கேள்வி
      shape:
        - V+ஆதவர் யார் ?
        - M+ஆல் என்ன பயன் ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: எதிரானவற்றைச் சமன்செய்தல்
      shape:
        - S C ; S+ஓ C
        - V+அதற்காக அல்ல , V+அதற்காக
      notes: parallel-halves whereas-with(-ஓ)
  sentences:
    rhetorical-question.1:
      say: O2 கடினமான=difficult பணியைத்=task | V2 தள்ளிவைக்கும்=postpone | S சபலத்துக்கு=temptation+to [ ஒருபோதும்=never ] அடிபணியாதவர்=succumb+not+NOMINALIZER | P நம்மில்=we:நாம்+among:-இல் | C யார்=who@rhetorical-question ?
      clauses: 2=in-S
      also: P (O2-V2-S C)
      not: அடிபணியாதவர் > அடிபணியாத / அடிபணியாமல் / அடிபணியாதவரை @form-of-word(அடிபணி,அடிபணியாதவர்)
    rhetorical-question.2:
      say: V3 மரபுரிமையாகப்_பெற்ற=inherit | O2 எல்லாவற்றையும்=everything | S2 நாம்=we:நாம் | V2 வீணடித்தால்=squander+if , | S வருங்காலச்_சந்ததி=posterity | M நம்மைப்=we:நாம் பற்றி=about | O என்ன=what@rhetorical-question | V நினைக்கும்=think ?
      clauses: 3=in-O2
      also: (V3-O2 S2) V2 , (S M) O V
    rhetorical-question.3:
      say: O2 வேலையை=work-noun | V2 முடிக்கும்=finish | M விடாமுயற்சி=tenacity இல்லாமல்=without , | Mb பெரிய=great-degree திறமையால்=talent+by | C@rhetorical-question என்ன=what | S பயன்=use-benefit ?
      clauses: 2=in-M
      also: (O2-V2-M Mb) (C S)
      not: திறமையால் > திறமையை / திறமையான / திறமையாக @means-marker(-ஆல்)
    rhetorical-question.4:
      say: O2 இப்படிப்பட்ட=such இரக்கமற்ற=callous நடத்தையைப்=behavior | V2 பொறுத்துக்கொண்டு=condone+CONVERB , | S நான்=i | O என்னை=self:நான் | C மருத்துவர்=doctor என்று=QUOTATIVE | M எப்படி=how@rhetorical-question | V அழைத்துக்கொள்ள=call-name முடியும்=can ?
      also: O2 V2 , (S O-C M) V / S O2 V2 , (O-C M) V / O2 V2 , (S O M) C V / O2 V2 , O S C M V
      not: முடியும் > முடியுமா @word-not-needed(-ஆ) / முடிவேன் / முடிகிறேன் @word-never-changes(முடியும்)
    rhetorical-question.5:
      say: S2 சுத்தமான=clean தண்ணீரும்=water+also | M2 மற்றவற்றைப்=other போல=like-similar | C2 வெறும்=only:வெறும் விற்பனைப்_பொருள்=commodity | L2 என்று=that-clause | S [ நீங்கள்=you-plural ] | X உண்மையிலேயே=really | V நம்புகிறீர்களா=believe+QUESTION@rhetorical-question ?
      clauses: 2=O
      also: (S2-M2-C2-L2 S X) V / M2 , S2 C2 L2 (S X) V / (S X) , M2 , S2 C2 L2 V
    balanced-opposites.1:
      say: S நம்பிக்கை=trust-noun | T பல=many ஆண்டுகளில்=year+PLURAL+in | V உருவாகிறது=build:உருவாகு , | L2 ஆனால்=but | T2 [ சில=a-few ] நொடிகளில்=second-time+PLURAL+in@parallel-halves | V2 தொலைந்துபோகிறது=lose:தொலை .
      clauses: 2=main
      also: T S V , L2 T2 V2
      not: உருவாகிறது > உருவாக்குகிறது @transitive-pair(உருவாகு,உருவாக்கு) / உருவாகின்றன / உருவாகிறார் @verb-agrees
    balanced-opposites.2:
      say: S புகழ்=fame | C ஆரவாரமானது=loud:ஆரவாரமான , | Cb நிலையற்றது=ephemeral ; | S2 உண்மையான=genuine நட்போ=friendship+CONTRAST@parallel-halves | C2 அமைதியானது=quiet , | C2b நிலையானது=lasting .
      clauses: 2=main
      also: S (C , Cb / Cb , C) ; S2 (C2 , C2b / C2b , C2)
      not: நிலையானது > நிலையான / நிலையாக / நிலையானவர் @form-of-word(நிலையான,நிலையானது)
    balanced-opposites.3:
      say: S நாம்=we:நாம் வந்திருப்பது=come+VERBAL_NOUN | C கடந்தகாலத்தை=past-noun நினைத்துப்=think புலம்புவதற்காக=lament+so-that அல்ல=not:அல்ல , | Cb எதிர்காலத்துக்குத்=future+for:-க்கு தயாராவதற்காக=prepare:தயாராகு+so-that@parallel-halves .
      also: S Cb , C
    balanced-opposites.4:
      say: P தனிமையில்=solitude+in | O என்னைப்=self:நான் | V புரிந்துகொள்ளக்=understand கற்றேன்=learn+i ; | P2 பிறர்=other:பிறர் துணையில்=companionship+in@parallel-halves | O2 மற்றவர்களைப்=other | V2 புரிந்துகொள்ளக்=understand கற்றேன்=learn+i .
      clauses: 2=main
      also: P2 O2 V2 ; P O V
    balanced-opposites.5:
      say: M ஒவ்வொரு=every புதிய=new நண்பராலும்=friend+by | S நம்=our:நம் துன்பங்கள்=sorrow+PLURAL | V குறைகின்றன=diminish , | S2 [ நம்=our:நம் ] இன்பங்கள்=joy+PLURAL@parallel-halves | V2 பெருகுகின்றன=multiply .
      clauses: 2=main
      also: M S2 V2 , S V / S M V , S2 V2
      not: பெருகுகின்றன > பெருக்குகின்றன @transitive-pair(பெருகு,பெருக்கு) / பெருகுகிறார்கள் / பெருகுகிறோம் @verb-agrees
    story.1:
      say: O பாழடைந்த=derelict பழைய=old பாலத்தை=bridge | S நகராட்சி=town:நகராட்சி | V இடிக்கத்=demolish திட்டமிட்டது=plan-verb , | L2 அதனால்=so | S2 திரு._சில்வா=mr-silva | M2 பேசுவதற்காக=speak+so-that | V2 எழுந்தார்=stand-up .
      clauses: 2=main
    story.2:
      say: P உங்களில்=you-plural+among:-இல் | S யார்தான்=who+EMPHASIS>which | T சிறுவயதில்=child:சிறுவயது+in | Pb அந்தப்=that பாலத்திலிருந்து=bridge+from | V மீன்பிடிக்கக்=fish-verb கற்றுக்கொள்ளவில்லை=learn+not ?
    story.3:
      say: T நம்=our:நம் இளமையில்=youth+in | S அது=it | O நம்மைத்=we:நாம் | V தாங்கியது=support:தாங்கு ; | T2 அதன்=its முதுமையில்=old-age+in | S2 நாம்=we:நாம் | O2 அதைத்=it | V2 தாங்க=support:தாங்கு வேண்டும்=must .
      clauses: 2=main
    story.4:
      say: T பலத்த=resounding கைதட்டலுக்குப்=applause பிறகு=after , | M2 சீரமைப்பைத்=repair-noun திட்டமிட=plan-verb | S2 எவ்வளவு_காலம்=how-long | V2 ஆகும்=take-time | L2 என்று=QUOTATIVE | S யாரோ=someone | V கேட்டார்=ask .
      clauses: 2=O
    story.5:
      say: T2 இருபது=twenty ஆண்டுகளுக்கு=year முன்பே=earlier | V2 முடித்துவைத்திருந்த=finish | O நுணுக்கமான=meticulous வரைபடங்களைத்=technical-drawing+PLURAL | S திரு._சில்வா=mr-silva | P தன்=his:தன் பையிலிருந்து=bag+from | V எடுத்தார்=take .
      clauses: 2=in-O
  questions:
    - கேட்டவர்களுக்குத் திரு. சில்வா எதை நினைவூட்டினார்? | மீன்பிடிக்கக் கற்றதை. | பள்ளிக்கு நடந்ததை. | ஒரு பெரிய வெள்ளத்தை.
    - அவருடைய பையில் என்ன இருந்தது? | சீரமைப்புக்கான வரைபடங்கள். | மனைவியின் புகைப்படங்கள். | பாலத்தின் ஒரு கல்.

contracts:
  title: ஒப்பந்தங்கள்
  patterns:
    rights-and-duties:
      name: உரிமைகளையும் கடமைகளையும் கூறுதல்
      shape:
        - E+க்கு V+அ உரிமை உண்டு
        - S V+அக் கடமைப்பட்டவர்
      notes: formal-right-with(உரிமை_உண்டு) formal-duty-with(கடமைப்பட்டவர்)
    remote-condition:
      name: அரிதான சூழலுக்கு ஏற்பாடு செய்தல்
      shape:
        - S V+உம் பட்சத்தில் , S V
        - S V+ஆயின் , S V
      notes: remote-condition-with(பட்சத்தில்) literary-form(-ஆயின்)
      forms:
        - எழுந்தால் → எழுமாயின்
  sentences:
    rights-and-duties.1:
      say: E வாடகைதாரருக்குத்=tenant+DATIVE | O2 தோட்டத்தைப்=garden | V2 பயன்படுத்தும்=use | S உரிமையும்=right-entitlement+and>entitled@formal-right-with(உரிமை_உண்டு) | O3 [ அதைப்=it ] | V3 பராமரிக்கும்=maintain | Sb கடமையும்=duty+and>obliged@formal-duty-with(கடமை_உண்டு) | V உண்டு=exist:உண்டு>be .
      clauses: 2=in-S 3=in-Sb
      also: E O2 V3 Sb O3 V2 S V
      not: வாடகைதாரருக்குத் > வாடகைதாரரைத் / வாடகைதாரரால் / வாடகைதாரரில் @experiencer-case(DATIVE)
    rights-and-duties.2:
      say: S அனைத்து=all:அனைத்து ஊழியர்களும்=employee+PLURAL | O ஆய்வகத்தின்=laboratory+of கடுமையான=stringent பாதுகாப்பு=safety விதிகளைக்=rule+PLURAL | V கடைப்பிடிக்கக்=adhere+INFINITIVE | Vb கடமைப்பட்டவர்கள்=obliged>require@formal-duty-with(கடமைப்பட்டவர்) .
      not: கடைப்பிடிக்கக் > கடைப்பிடி / கடைப்பிடிக்கும் / கடைப்பிடித்த @verb-form-before(கடமைப்பட்டவர்,INFINITIVE)
    rights-and-duties.3:
      say: S2 நாங்கள்=we | O2 ஒவ்வொரு=every விலைப்பட்டியலின்=invoice+of தொகையையும்=amount:தொகை | T2 முப்பது=thirty நாட்களுக்குள்=day+within | V2 செலுத்த=pay வேண்டும்=must@formal-duty-with(வேண்டும்) | L2 என்று=that-clause | S ஒப்பந்தம்=contract | V நிபந்தனை_விதிக்கிறது=stipulate .
      clauses: 2=O
      also: ((S2 O2 T2)-V2-L2 S) V
    rights-and-duties.4:
      say: M ஒரே=sole வாரிசு=beneficiary என்ற_முறையில்=as:என்ற_முறையில் , | O2 பரம்பரைச்_சொத்தை=inheritance | V2 ஏற்கவோ=accept+or:-ஓ | V2b மறுக்கவோ=refuse+or:-ஓ | E உங்களுக்கு=you:நீங்கள்+DATIVE | S உரிமை=right-entitlement@formal-right-with(உரிமை_உண்டு) | V உண்டு=exist:உண்டு>have .
      also: M , O2 (V2 V2b) E S V / (M E) , O2 (V2 V2b) S V / O2 (V2 V2b) (M E) S V
      not: உங்களுக்கு > நீங்கள் / உங்களை / உங்களில் @experiencer-case(DATIVE)
    rights-and-duties.5:
      say: E ஒவ்வொரு=every பங்கேற்பாளருக்கும்=participant+DATIVE | S அடையாள_மறைப்புக்கான=anonymity+for உரிமை=right-entitlement@formal-right-with(உரிமை_உண்டு) | V உண்டு=exist:உண்டு>have ; | S2 அதைப்=it பாதுகாப்பது=protect+VERBAL_NOUN | C2 ஆராய்ச்சியாளர்களின்=researcher+of கடமை=duty .
      clauses: 2=main
      also: (E S) V ; (S2 C2)
    remote-condition.1:
      say: S2 ஏதேனும்=any:ஏதேனும் ஒரு=one தரப்பு=party-contract | O2 [ தன்=its:தன் ] ஒப்பந்தக்=contractual கடமைகளை=obligation+PLURAL | V2 நிறைவேற்றத்=fulfill தவறும்=fail-to | L2 பட்சத்தில்=if:பட்சத்தில்@remote-condition-with(பட்சத்தில்) , | S ஒப்பந்தம்=agreement | T உடனே=immediately | V முடிவுக்கு_வரும்=end-verb:முடிவுக்கு_வா .
      also: (S2 O2) V2 L2 , (S T) V
      not: தவறும் > தவற / தவறி / தவறு @verb-form-before(பட்சத்தில்,ATTRIBUTIVE)
    remote-condition.2:
      say: S2 [ நீங்கள்=you:நீங்கள் ] | O2 கடனை/கடனைத்=loan | T2 உரிய_நேரத்தில்=on-time:உரிய_நேரத்தில் | V2 திருப்பிச்_செலுத்தத்=repay தவறும்=fail-to | L2 பட்சத்தில்=if:பட்சத்தில்@remote-condition-with(பட்சத்தில்) , | S கூடுதல்=additional வட்டி=interest-money | V சேரும்=accrue .
      also:
        - O2 (S2 T2) V2 L2 , S V
        - நீங்கள் உரிய நேரத்தில் கடனைத் திருப்பிச் செலுத்தத் தவறும் பட்சத்தில், கூடுதல் வட்டி சேரும்.
        - உரிய நேரத்தில் நீங்கள் கடனைத் திருப்பிச் செலுத்தத் தவறும் பட்சத்தில், கூடுதல் வட்டி சேரும்.
      not: பட்சத்தில் > பட்சத்தை / பட்சத்தின் / பட்சத்தால் @remote-condition-with(பட்சத்தில்)
    remote-condition.3:
      say: X2 ஒருவேளை=perhaps>unlikely | S2 தகராறு=dispute | V2 ஏற்படுமாயின்=arise:ஏற்படு+if:-ஆயின்>case@remote-condition-with(-ஆயின்) , | S சார்பற்ற=independent நிபுணர்=expert [ ஒருவர்=one:ஒருவர் ] | V மத்தியஸ்தம்_செய்வார்=mediate .
      also: S2 X2 V2 , S V
    remote-condition.4:
      say: M2 ஓவியத்தின்=painting+of உண்மைத்தன்மை=authenticity குறித்து=about:குறித்து , | S2 [ ஏதேனும்=any:ஏதேனும் ] சந்தேகம்=doubt-noun | V2 எழுமாயின்=arise+if:-ஆயின்@remote-condition-with(-ஆயின்) , | S [ நாங்கள்=we ] | O முழு=whole விலையையும்=price | V திருப்பித்_தருவோம்=refund-verb .
      also:
        - (M2 , S2 / S2 M2) V2 , (S O) V
        - ஓவியத்தின் உண்மைத்தன்மை குறித்து, சந்தேகம் ஏதேனும் எழுமாயின், நாங்கள் முழு விலையையும் திருப்பித் தருவோம்.
      not: எழுமாயின் > எழுவாயின் / எழுந்த / எழுந்ததை @remote-condition-with(எழுமாயின்)
    remote-condition.5:
      say: S2 வாங்குபவர்கள்=buyer+PLURAL | P2 விற்பனையிலிருந்து=sale+from | V2 விலகும்=withdraw | L2 பட்சத்தில்=if:பட்சத்தில்@remote-condition-with(பட்சத்தில்) , | O [ தங்கள்=their:தங்கள் ] முன்பணத்தை=deposit | M நிரந்தரமாக=irrevocably | V இழப்பார்கள்=forfeit+they .
      also: (S2 P2) V2 L2 , (O M / M , O) V / P2 V2 L2 , S2 (O M / M , O) V
    story.1:
      say: O2 தன்=his:தன் பூனையை=cat | R2 மியாவிடம்=mia | V2 விட்டுச்செல்வதற்கு=leave-behind | L2 முன்=before , | S திரு._சில்வா=mr-silva | R அவளிடம்=she | O ஒரு=INDEFINITE விரிவான=detailed ஒப்பந்தத்தைக்=contract | V கொடுத்தார்=hand-verb .
    story.2:
      say: E பூனைக்கு=cat+DATIVE | P சோஃபாவில்=sofa+on | S உரிமை=right-entitlement>entitled | V உண்டு=exist:உண்டு>be ; | S2 நீங்கள்=you:நீங்கள் | T2 ஐந்து=five மணிக்குக்=oclock+at | O2 காலை_உணவு=breakfast | V2 பரிமாறக்=serve | V2b கடமைப்பட்டவர்=obliged .
      clauses: 2=main
    story.3:
      say: S2 நீங்கள்=you:நீங்கள் | V2 எழுந்திருக்கத்=wake-up தவறும்=fail-to | L2 பட்சத்தில்=if:பட்சத்தில் , | S பூனை=cat | O தன்=its:தன் மனக்குறையைத்=grievance | M தாமதமின்றித்=delay+without:இன்றி | V தெரிவிக்கும்=express .
    story.4:
      say: S மியா=mia | M சிரத்தையுடன்=diligently | V கட்டுப்பட்டாள்=obey ; | T2 ஒரு=one வாரம்=week முழுவதும்=whole | S2 அவள்=she | T2b ஒருமுறைகூடத்=once+even>never | C2 தாமதமாக=late | V2 வரவில்லை=come+not>be .
      clauses: 2=main
    story.5:
      say: S2 திரு._சில்வா=mr-silva | V2 திரும்பியபோது=return+when-link , | S வியந்துபோன=astonished அவளுடைய=her வாடிக்கையாளர்கள்=client+PLURAL | O3 ஒப்பந்தத்தை=contract | V3 நீட்டிக்கும்படி=prolong | R அவரிடம்=he:அவர் | V கெஞ்சினார்கள்=beg .
      clauses: 3=O
  questions:
    - ஒப்பந்தத்தின்படி மியா என்ன செய்ய வேண்டும்? | ஐந்து மணிக்குக் காலை உணவு பரிமாற வேண்டும். | தோட்டத்துக்குத் தண்ணீர் ஊற்ற வேண்டும். | தினமும் மாலையில் போன் செய்ய வேண்டும்.
    - ஒப்பந்தம் தொடர வேண்டும் என்று வாடிக்கையாளர்கள் ஏன் விரும்பினார்கள்? | மியா ஒருவழியாக நேரத்துக்கு வந்தாள். | மியா கட்டணத்தைக் குறைத்திருந்தாள். | பூனையுடன் விளையாடுவது அவர்களுக்குப் பிடித்திருந்தது.

research:
  title: ஆராய்ச்சி
  patterns:
    to-what-extent:
      name: எந்த அளவுக்கு உண்மை என்று சொல்லுதல்
      shape:
        - S எந்த அளவுக்கு V என்பதை S V
        - எந்த அளவுக்கு V+ஓ , அந்த அளவுக்கு C
      notes: extent-with(எந்த_அளவுக்கு) indirect-question-with(என்பதை)
    denying-an-inference:
      name: அவசர முடிவை மறுத்தல்
      shape: S V என்பதால் , S V என்று அர்த்தமல்ல
      notes: deny-inference-with(என்று_அர்த்தமல்ல) deny-inference-with(என்றாகாது)
  sentences:
    to-what-extent.1:
      say: S2 தூக்கப்=sleep-noun பற்றாக்குறை=lack-noun | O2 அறிவுசார்=cognitive திறனை=ability | M2 எந்த=which அளவுக்குப்=extent+to@extent-with(எந்த_அளவுக்கு) | V2 பாதிக்கிறது=affect | L2 என்பதை=that-clause | S [ இந்த=this ] ஆய்வு=study-noun | V ஆராய்கிறது=examine .
      clauses: 2=O
      also: S , S2 O2 M2 V2 L2 V / O2 , S2 M2 V2 L2 S V / S , O2 , S2 M2 V2 L2 V
      not: என்பதை > என்பதால் / என்பதற்கு / என்பதன் @object-case(ACCUSATIVE)
    to-what-extent.2:
      say: S2 சத்தம்=noise | O2 திமிங்கிலங்களுக்கு=whale+PLURAL இடையிலான=between தகவல்_பரிமாற்றத்தை/தகவல்_பரிமாற்றத்தைத்=communication | M2 எந்த=which அளவுக்குத்=extent+to@extent-with(எந்த_அளவுக்கு) | V2 தடுக்கிறது=hinder | L2 என்று=QUOTATIVE | E எங்களுக்கு/எங்களுக்குத்=we+DATIVE | T இன்னும்=yet | V தெரியாது=know+not .
      clauses: 2=O
      also:
        - O2 , S2 M2 V2 L2 E T V / E , (S2 O2 / O2 , S2) M2 V2 L2 T V / (E T) , (S2 O2 / O2 , S2) M2 V2 L2 V
        - சத்தம் திமிங்கிலங்களுக்கு இடையிலான தகவல் பரிமாற்றத்தை எந்த அளவுக்குத் தடுக்கிறது என்று இன்னும் எங்களுக்குத் தெரியாது.
        - திமிங்கிலங்களுக்கு இடையிலான தகவல் பரிமாற்றத்தை, சத்தம் எந்த அளவுக்குத் தடுக்கிறது என்று இன்னும் எங்களுக்குத் தெரியாது.
        - சத்தம் எந்த அளவுக்குத் திமிங்கிலங்களுக்கு இடையிலான தகவல் பரிமாற்றத்தைத் தடுக்கிறது என்று எங்களுக்கு இன்னும் தெரியாது.
        - சத்தம் எந்த அளவுக்குத் திமிங்கிலங்களுக்கு இடையிலான தகவல் பரிமாற்றத்தைத் தடுக்கிறது என்று இன்னும் எங்களுக்குத் தெரியாது.
      not: தடுக்கிறது > தடுக்கிறதா @word-not-needed(-ஆ) / தடுக்கின்றன / தடுக்கிறோம் @verb-agrees
    to-what-extent.3:
      say: O2 [ ஒரு=INDEFINITE ] கருதுகோளை=hypothesis | M2 எந்த=which அளவுக்குச்=extent+to | V2 சோதிக்க=test-verb முடியுமோ=can+RELATIVE@relative-correlative(எந்த,அந்த) , | M அந்த=that அளவுக்கு=extent+to@extent-with(அந்த_அளவுக்கு) மட்டுமே=only | S [ அது=it ] | C பயனுள்ளது=useful .
      also: O2 M2 V2 , S M C
      not: முடியுமோ > முடியுமா / முடிய / முடிந்த @fixed-pair(எந்த_அளவுக்கு,-ஓ)
    to-what-extent.4:
      say: S2 என்=my [ சொந்த=own ] முன்முடிவுகள்=preconception+PLURAL | O2 [ ஆய்வு=study-noun ] முடிவுகளை=result+PLURAL | M2 எந்த=which அளவுக்குத்=degree+to@extent-with(எந்த_அளவுக்கு) | V2 திரிக்கக்கூடும்=skew+can:-கூடும் | L2 என்பதை=that-clause , | S [ நான்=i ] | V குறைத்து_மதிப்பிட்டிருந்தேன்=underestimate .
      clauses: 2=O
      also: O2 S2 M2 V2 L2 , S V / S , (S2 O2) M2 V2 L2 , V
    to-what-extent.5:
      say: S உங்கள்=your:உங்கள் முன்னறிவிப்புகளின்=forecast+of துல்லியம்=accuracy | M எந்த=which அளவுக்கு=extent+to@extent-with(எந்த_அளவுக்கு) | O உள்ளூர்=local வானிலைத்=meteorological தரவுகளைச்=data | V சார்ந்திருக்கிறது=depend ?
      also: M S O V
    denying-an-inference.1:
      say: P2 இரண்டு=two விஷயங்களுக்கு=thing:விஷயம் இடையே=between | S2 தொடர்பு=correlation | V2 இருப்பதால்=exist+because , | S3 ஒன்று=one | O3 மற்றதை=other | V3 ஏற்படுத்துகிறது=cause | L3 என்று=that-clause | V அர்த்தமல்ல=meaning+not>mean+not@deny-inference-with(என்று_அர்த்தமல்ல) .
      clauses: 3=C
      not: என்று > என்றால் / என்பதை / அந்த @that-clause-with(என்று)
    denying-an-inference.2:
      say: S2 புகழ்பெற்ற=eminent பேராசிரியர்=professor [ ஒருவர்=one:ஒருவர் ] | O2 [ ஒரு=INDEFINITE ] கோட்பாட்டை/கோட்பாட்டைப்=theory | V2 ஆதரிக்கிறார்=support | L2 என்பதாலேயே=because:என்பதால்+only:-ஏ , | S3 அது=it | C3 சரி=correct | L3 என்று=that-clause | V அர்த்தமல்ல=meaning+not>mean+not@deny-inference-with(என்று_அர்த்தமல்ல) .
      clauses: 3=C
      also:
        - ஒரு கோட்பாட்டைப் புகழ்பெற்ற பேராசிரியர் ஒருவர் ஆதரிக்கிறார் என்பதாலேயே, அது சரி என்று அர்த்தமல்ல.
        - ஒரு புகழ்பெற்ற பேராசிரியர் கோட்பாட்டை ஆதரிக்கிறார் என்பதாலேயே, அது சரி என்று அர்த்தமல்ல.
      not: என்பதாலேயே > என்பதை / என்ற / ஏனென்றால் @reason-with(என்பதால்)
    denying-an-inference.3:
      say: S மாற்றம்=change-noun | C கிட்டத்தட்டப்=almost புலப்படாதது=imperceptible , | L2 ஆனால்=but | S3 [ நாம்=we:நாம் ] | O3 அதைப்=it | V3 புறக்கணிக்கலாம்=ignore+can:-லாம் | V2 என்றாகாது=follow-logically+not@deny-inference-with(என்றாகாது) .
      clauses: 2=main 3=C2
    denying-an-inference.4:
      say: S2 இந்தத்=this தொல்பொருட்கள்=artifact+PLURAL | P2 இங்கே=here | V2 கிடைத்தது=find:கிடை+VERBAL_NOUN , | S3 [ அவை=they:அவை ] | P3 இங்கே=here | V3 செய்யப்பட்டன=make+PASSIVE | L3 என்பதை=that-clause | V நிரூபிக்காது=prove+not@deny-inference-with(நிரூபிக்காது) .
      clauses: 2=S 3=O
      also: (S2 P2) V2 , (S3 P3) V3 L3 V
      not: கிடைத்தது > கிடைத்து / கிடைத்த / கிடைக்க @action-as-noun-with(-அது)
    denying-an-inference.5:
      say: M இவ்வளவு=so-degree:இவ்வளவு>such சொற்பமான=meager ஆதாரத்திலிருந்து=evidence+from , | S2 இந்த=this உணவுச்_சேர்பொருள்=food-additive | C2 தீங்கற்றது=harmless | L2 என்ற=that-clause | V முடிவுக்கு_வர=conclude முடியாது=can+not@deny-inference-with(முடிவுக்கு_வர_முடியாது) .
      clauses: 2=O
    story.1:
      say: S2 நிறம்=color | O2 தேனீக்களின்=bee+of நடத்தையை=behavior | M2 எந்த=which அளவுக்குப்=extent+to | V2 பாதிக்கிறது=influence-verb | L2 என்பதை=that-clause | S நீனா=nina | V அளவிட்டுக்கொண்டிருந்தாள்=measure .
      clauses: 2=O
    story.2:
      say: S2 கிட்டத்தட்ட=almost எல்லாத்=all>every தேனீக்களும்=bee+PLURAL | P2 சாராவின்=sara+of வேலிக்கு=fence அருகிலுள்ள=near>next-to நீலப்=blue பூக்களுக்கே=flower+to | V2 பறந்ததால்=fly+because , | S அவளுடைய=her முடிவுகள்=result+PLURAL | C திட்டவட்டமாகத்=unequivocal | V தோன்றின=seem .
    story.3:
      say: S2 அவை=they:அவை | P2 அங்கே=there | V2 கூடுகின்றன=gather | L2 என்பது=that-clause>fact , | S3 அவை=they:அவை | O3 நீலத்தை=blue | V3 விரும்புகின்றன=prefer | L3 என்பதை=that-clause | V நிரூபிக்காது=prove+not .
      clauses: 2=S 3=O
    story.4:
      say: S2 சாராவின்=sara+of குட்டி=small:குட்டி மகள்=daughter | M2 திருட்டுத்தனமாகத்=surreptitiously | R2 தேனீக்களுக்குச்=bee+to | O2 சர்க்கரைத்=sugar தண்ணீர்=water | V2 பரிமாறிவந்தது=serve+VERBAL_NOUN | V தெரியவந்தது=turn-out .
      clauses: 2=S
    story.5:
      say: S நீனா=nina | O2 தன்=her:தன் ஆய்வுமுறையைத்=methodology | V2 திருத்தி=revise+CONVERB , | P வெளியிட்ட=publish கட்டுரையில்=article+in | R தன்=her:தன் மிக=most இளம்=young சக_ஊழியருக்கு=colleague+to | V நன்றி_சொன்னாள்=thank .
  questions:
    - தேனீக்கள் ஏன் வேலியின் அருகில் கூடின? | ஒரு சிறுமி சர்க்கரைத் தண்ணீர் கொடுத்தாள். | அவற்றுக்கு நீலப் பூக்கள் பிடித்திருந்தன. | அங்கே காற்று வீசவில்லை.
    - கட்டுரையில் நீனா யாருக்கு நன்றி சொன்னாள்? | சாராவின் மகளுக்கு. | தன் பேராசிரியருக்கு. | திரு. சில்வாவுக்கு.

diplomacy:
  title: நயமான பேச்சு
  patterns:
    softened-disagreement:
      name: மென்மையாக மாறுபடுதல்
      shape:
        - S V+ஓ என்று யோசிக்கிறேன்
        - S V+அதாகத் தோன்றவில்லை
      notes: soften-with(-ஓ_என்று) soften-with(தோன்றவில்லை)
    tactful-refusal:
      name: நயமாக மறுத்தல்
      shape:
        - V+ஆலும் , O V+அ இயலவில்லை
        - V+அ இயலாததற்கு வருந்துகிறோம்
      notes: tactful-refusal-with(இயலவில்லை) tactful-refusal-with(வருந்துகிறோம்)
  sentences:
    softened-disagreement.1:
      say: X தவறாக_நினைக்காதீர்கள்=with-all-due-respect , | S2 இந்த=this உத்தி=tactic | C2 ஓரளவு=somewhat பாதகமாக=counterproductive | V2 இருக்குமோ=be+may:-ஓ@soften-with(-ஓ_என்று) | L2 என்று=QUOTATIVE>whether | S [ நான்=i ] | V யோசிக்கிறேன்=wonder .
      clauses: 2=O
      also: X , S S2 C2 V2 L2 V / S2 C2 V2 L2 S V , X
      not: இருக்குமோ > இருக்கவோ / இருந்தோ / இருப்பேனோ @form-of-word(இரு,இருக்குமோ)
    softened-disagreement.2:
      say: S உன்=your எரிச்சல்=frustration | E [ எனக்குப்=i+DATIVE ] | V புரிகிறது=understand , | L2 ஆனால்=but | S3 அவர்=he:அவர் | M3 கெட்ட_எண்ணத்துடன்=malice+with | V3 செயல்பட்டாரா=act+QUESTION | L3 என்று=that-clause | M2 உறுதியாகத்=certain | V2 தெரியவில்லை=know+not>be+not@soften-with(உறுதியாகத்_தெரியவில்லை) .
      clauses: 2=main 3=O2
      also: S E V , L2 M3 S3 V3 L3 M2 V2
    softened-disagreement.3:
      say: S நீ=you சொல்வது=say+VERBAL_NOUN | C சரியாகவே=right-person | V இருக்கலாம்=be+may@soften-with(இருக்கலாம்) , | L2 ஆனால்=but | S2 [ இன்னும்=more:இன்னும் ] இணக்கமான=conciliatory தொனி=tone | R2 நமக்கு=we:நாம்+to | M2 அதிகம்=more | V2 உதவாதா=help+not+QUESTION ?
      clauses: 2=main
      also:
        - S C V , L2 R2 S2 M2 V2
        - நீ சொல்வது சரியாகவே இருக்கலாம், ஆனால் இணக்கமான தொனி நமக்கு இன்னும் அதிகம் உதவாதா?
      not: நமக்கு > நம்மை / நாம் / நம்மில் @verb-takes-case(உதவு,DATIVE)
    softened-disagreement.4:
      say: S2 லாபம்=profitability மட்டுமே=only>sole | C2 எங்கள்=our அக்கறை=concern | X2 அல்ல=not:அல்ல | L2 என்பதால்=because:என்பதால் , | S [ நாங்கள்=we ] | O [ இந்த=this ] விஷயத்தைச்=matter | M சற்று=slightly@soften-with(சற்று) வேறுவிதமாகப்=differently | V பார்க்கிறோம்=see .
      also: ((S2 C2)-X2-L2 S) O M V
    softened-disagreement.5:
      say: X [ ஒருவேளை=perhaps ] | S நான்=i நினைப்பது=think+VERBAL_NOUN | C தவறாக=mistaken | V இருக்கலாம்=be+may , | L2 ஆனால்=but | S3 இந்தப்=this புள்ளிவிவரங்கள்=figure-number+PLURAL | O3 உங்கள்=your:உங்கள் கூற்றை=claim-noun | V3 மெய்ப்பிப்பதாகத்=substantiate+that-clause:-அதாக | V2 தோன்றவில்லை=seem+not@soften-with(தோன்றவில்லை) .
      clauses: 2=main 3=C2
      also: (X S) C V , L2 (S3 O3) V3 V2
      not: மெய்ப்பிப்பதாகத் > மெய்ப்பி / மெய்ப்பிக்கும் / மெய்ப்பிப்பதைத் @seeming-with(-அதாகத்_தோன்று)
    tactful-refusal.1:
      say: O2 உங்கள்=your:உங்கள் தாராளமான=generous முன்மொழிவை=proposition | S2 [ நான்=i ] | V2 மதித்தாலும்=appreciate+although , | O3 [ அதை=it ] | V3 மறுக்க=decline வேண்டியிருப்பதற்கு=must+VERBAL_NOUN | V வருந்துகிறேன்=regret+i@tactful-refusal-with(வருந்துகிறேன்) .
      also: S2 O2 V2 , O3 V3 V / O2 V2 , (S2 O3-V3) V / O2 V2 , O3 S2 V3 V
      not: மதித்தாலும் > மதித்தால் / மதித்த / மதிக்க @although-with(-ஆலும்)
    tactful-refusal.2:
      say: T2 இந்த=this ஆண்டு=year | R2 உங்கள்=your:உங்கள் விழாவுக்கு=festival+to | V2 நிதியுதவி_செய்ய=subsidize இயலாததற்கு=able+not+VERBAL_NOUN | S [ நாங்கள்=we ] | V வருந்துகிறோம்=regret@tactful-refusal-with(வருந்துகிறோம்) .
      also: (T2 R2 S) V2 V / R2 T2 V2 S V
      not: இயலாததற்கு > இயலாத / இயலாததன் / இயலாததை @verb-takes-case(வருந்து,DATIVE)
    tactful-refusal.3:
      say: S உங்கள்=your:உங்கள் நம்பிக்கை=trust-noun | O என்னை=i | V நெகிழ=touched வைக்கிறது=CAUSATIVE , | L2 ஆனால்=but | S3 நான்=i | C3 மத்தியஸ்தராகச்=intermediary+as | V3 செயல்படாமல்=act+not இருப்பதே=be+VERBAL_NOUN | C2 நல்லது=good>prefer@soften-with(நல்லது) .
      clauses: 2=main 3=S2
      also: O S V , L2 S3 C3 V3 C2
    tactful-refusal.4:
      say: O3 தொகுப்பு_நூலைப்=anthology | V3 பதிப்பிக்க=edit+INFINITIVE | E எனக்கு=i+DATIVE | C ஆசைதான்=desire+EMPHASIS>gladly@tactful-refusal-with(ஆசைதான்_ஆனால்) , | L2 ஆனால்=but | X2 துரதிர்ஷ்டவசமாக=unfortunately | S2 நேரமே=time+EMPHASIS>schedule | V2 இல்லை=exist+not>full .
      clauses: 2=main
      also: E , O3 V3 C , L2 X2 S2 V2 / O3 V3 C , L2 (X2 E / E , X2) S2 V2
    tactful-refusal.5:
      say: R2 எதிர்காலக்=future-adj கூட்டுப்பணிக்கு=collaboration+to | S2 நாங்கள்=we | C2 எதிரானவர்கள்=averse | X2 அல்ல=not:அல்ல | L2 என்றாலும்=although:என்றாலும் , | X துரதிர்ஷ்டவசமாக=unfortunately | O இந்த=this நிபந்தனைகளை=terms | E [ எங்களால்=we+by ] | V ஏற்க=accept இயலவில்லை=can:இயலும்+not@tactful-refusal-with(இயலவில்லை) .
      also: (R2 S2) C2 X2 L2 , ((X E) O / X O E / (O E) , X / O , X E) V
      not: ஏற்க > ஏற்று / ஏற்கும் / ஏற்கிறோம் @verb-form-before(இயலவில்லை,INFINITIVE)
    story.1:
      say: O2 தன்னை=self | C2 கிட்டார்=guitar வித்தகராகக்=virtuoso+as | V2 கருதிய=consider-regard | S உமர்=omar , | P டாமின்=tom+of உணவகத்தில்=restaurant+in | T தினமும்=every:தினமும் மாலையில்=evening | V வாசிக்க=play-music | Vb முன்வந்தான்=offer:முன்வா .
      clauses: 2=in-S
    story.2:
      say: O2 நீ=you>your முன்வந்ததை=offer:முன்வா>offer-noun | V2 மதித்தாலும்=value-verb+although , | P உன்=your குடும்பத்திடமிருந்து=family+from | O உன்=your துணையை=companionship | E என்னால்=i+by | V பறிக்க=deprive முடியாது=can+not .
    story.3:
      say: C@fragment-alone உன்=your>you அக்கறைக்கு=concern>thoughtful நன்றி=thank-you , | L2 ஆனால்=but | S2 நீ=you | O2 எங்கள்=our தியாகத்தைச்=sacrifice | M2 சற்று=slightly | V2 மிகையாக_மதிப்பிடுகிறாய்=overestimate போலிருக்கிறது=seem:போலிரு>perhaps .
      clauses: 2=main
    story.4:
      say: S2 உமரின்=omar+of சோகமான=melancholy பாட்டுகள்=song+PLURAL | T2 ஒருமுறை=once | O2 இரண்டு=two வாடிக்கையாளர்களை=customer | V2 அழ=cry வைத்ததாக=CAUSATIVE+that-clause:-அதாக | S டாம்=tom | T கடைசியில்=finally | V ஒப்புக்கொண்டான்=confess .
      clauses: 2=O
    story.5:
      say: T இப்போது=now | S உமர்=omar | Tb மூடும்_நேரத்தில்=closing-time+at மட்டுமே=only | V வாசிக்கிறான்=play-music ; | S2 விருந்தினர்கள்=guest+PLURAL | T2 சில=a-few நிமிடங்களுக்குள்=minute+within | V2 கலைந்துவிடுகிறார்கள்=disperse .
      clauses: 2=main
  questions:
    - டாம் முதலில் ஏன் மறுத்தான்? | உமரின் பாட்டுகள் வாடிக்கையாளர்களை அழ வைத்திருந்தன. | உமர் அதிகப் பணம் கேட்டான். | உணவகம் மிகவும் சிறியது.
    - இப்போது உமர் எப்போது வாசிக்கிறான்? | மூடும் நேரத்தில். | மதிய உணவின் போது. | பிறந்தநாட்களில் மட்டும்.

literature:
  title: இலக்கியம்
  patterns:
    setting-a-scene:
      name: காட்சியை அமைத்தல்
      shape:
        - P S V
        - P S V+அ , P S V
      notes: place-first accompanying-with(-அ)
    foreshadowing:
      name: வரப்போவதைக் கோடிகாட்டுதல்
      shape:
        - S V+ப்போகிறது என்பதை S அறிந்திருக்கவில்லை
        - S V+விருந்தது
      notes: foreshadow-with(-போகிறது) foreshadow-with(-விருந்தது)
  sentences:
    setting-a-scene.1:
      say: P நிலவொளியில்=moonlight+in | S ஏரி=lake | V மின்னியது=shimmer ; | S2 தூரத்து=distant மணியோசை=bell | P2 பள்ளத்தாக்கெங்கும்=valley+throughout:எங்கும்@literary-form(-எங்கும்) | V2 எதிரொலித்தது=echo-verb .
      clauses: 2=main
      also: (P S) V ; (S2 P2) V2 / (S2 P2) V2 ; (P S) V
      not: மின்னியது > மின்னின / மின்னினார் / மின்னினேன் @verb-agrees
    setting-a-scene.2:
      say: P பழத்தோட்டத்தின்=orchard+of கோடியில்=end:கோடி+at , | M ஆட்டம்கண்ட=rickety மரப்=wooden படிக்கட்டுடன்=staircase+with | S ஆடம்பரமற்ற=austere வீடொன்று=house+one@literary-form(வீடொன்று) | V நின்றது=stand .
      also: (P M S) V
      not: கோடியில் > கோடியை / கோடியின் / கோடியால் @location-case(LOCATIVE)
    setting-a-scene.3:
      say: P2 வெளியே=outside-adv | S2 சூறைக்காற்று=gale | V2 வீச=blow+INFINITIVE@accompanying-with(-அ) , | P உள்ளே=inside-adv | S பயணிகள்=traveler+PLURAL | Pb மினுக்கும்=flicker மெழுகுவர்த்தியைச்=candle சுற்றி=around | V நெருங்கி_அமர்ந்திருந்தனர்=huddle@literary-form(-அனர்) .
      also: (P2 S2) V2 , (P S Pb) V
    setting-a-scene.4:
      say: P உறங்கும்=sleep:உறங்கு@literary-form(உறங்கு) ஊருக்கு=town மேலே=over | Pb வெகு=very:வெகு உயரத்தில்=high-adv>high , | Pc வேலைப்பாடுள்ள=ornate இரும்பு=iron பால்கனியில்=balcony+on | S தனித்த=solitary ஆந்தையொன்று=owl+one | V அமர்ந்திருந்தது=perch .
      also: (P Pb) , (Pc S) V / S P Pb Pc V
    setting-a-scene.5:
      say: S கடல்நீர்=ocean+water>tide | V வடிந்துகொண்டிருந்தது=ebb+PROGRESSIVE@progressive-with(-கொண்டிரு) ; | P2 வெறிச்சோடிய=empty:வெறிச்சோடிய துறைமுகத்தில்=harbor+in | S2 உப்பு=salt வாடை=smell-noun:வாடை | V2 வீசியது=blow>smell .
      clauses: 2=main
      also: S V ; S2 P2 V2 / P2 S2 V2 ; S V
      not: வீசியது > வீசின / வீசினார் / வீசினேன் @verb-agrees
    foreshadowing.1:
      say: S2 இந்த=this அற்ப_விஷயம்=trifle | O2 தன்=her:தன் வாழ்க்கையின்=life+of போக்கையே=course-direction+EMPHASIS | V2 மாற்றப்போகிறது=change+FUTURE@foreshadow-with(-போகிறது) | L2 என்பதை=that-clause | S அவள்=she | V அறிந்திருக்கவில்லை=know:அறி+not .
      clauses: 2=O
      also: ((S2 O2)-V2-L2 S) V
      not: மாற்றப்போகிறது > மாறப்போகிறது @transitive-pair(மாறு,மாற்று) / மாற்றப்போகிறாள் / மாற்றப்போகின்றன @verb-agrees
    foreshadowing.2:
      say: T பல=many ஆண்டுகள்=year+PLURAL கழித்து=later , | S [ அவன்=he ] | O2 அவளுடைய=her புதிரான=inscrutable புன்னகையை=smile-noun | V2 நினைவுகூர்ந்து=remember:நினைவுகூர்+CONVERB , | Tb கடைசியில்=finally | O அதன்=its அர்த்தத்தைப்=meaning | V புரிந்துகொள்ளவிருந்தான்=understand+FUTURE+PAST@foreshadow-with(-விருந்தான்) .
      also: (T S) O2 V2 , Tb O V / T O2 S V2 , Tb O V / T O2 V2 , (S Tb) O V / (S O2) , T V2 , Tb O V
    foreshadowing.3:
      say: S2 அந்த=that மெல்லிய=gentle மழை=rain | O2 நூற்றாண்டின்=century+of பெருவெள்ளத்தை=flood | V2 முன்னறிவிக்கிறது=herald@reported-tense-stays | L2 என்று=that-clause | T அப்போது=at-that-time | S எங்களில்=we+among:-இல் யாரும்=anyone>nobody@negative-concord(யாரும்) | V சந்தேகிக்கவில்லை=suspect+not .
      clauses: 2=O
      also: ((S2 O2)-V2-L2 T S) V
      not: சந்தேகிக்கவில்லை > சந்தேகித்தோம் / சந்தேகித்தார் / சந்தேகித்தது @negative-concord(யாரும்)
    foreshadowing.4:
      say: T2 குடும்பங்களுக்கு=family+PLURAL இடையிலான=between பிளவுக்கு=rift முன்=before , | S2 அவர்கள்=they | M2 சேர்ந்து=together | V2 கழிக்கும்=spend-time | C கடைசிக்=last கோடைக்காலமாக=summer | S அதுவே=it+EMPHASIS | V அமையவிருந்தது=be:அமை+FUTURE+PAST@foreshadow-with(-விருந்தது) .
      clauses: 2=in-C
      also: ((T2 S2)-M2-V2-C S) V / T2 , S S2 M2 V2 C V
      not: அமையவிருந்தது > அமையவிருந்தார்கள் / அமையவிருந்தன / அமையவிருந்தாள் @verb-agrees
    foreshadowing.5:
      say: O நான்=i சொன்னது=say+VERBAL_NOUN சரியென்று=correct>vindicate | S காலம்=time:காலம் | T இறுதியில்=eventually | V நிரூபிக்கவிருந்தது=prove+FUTURE+PAST>vindicate@foreshadow-with(-விருந்தது) ; | L2 ஆனால்=but | T2 அன்று=that:அன்று மாலை=evening | R2 என்=my எச்சரிக்கைக்கு/எச்சரிக்கைக்குக்=warning+to | S2 ஏளனமே=derision+EMPHASIS | V2 கிடைத்தது=receive:கிடை .
      clauses: 2=main
      also:
        - (O S T) V ; L2 (T2 R2) S2 V2
        - நான் சொன்னது சரியென்று காலம் இறுதியில் நிரூபிக்கவிருந்தது; ஆனால் அன்று மாலை என் எச்சரிக்கைக்குக் கிடைத்தது ஏளனமே.
    story.1:
      say: P ஆற்றின்=river மேல்=over | S மூடுபனி=fog | V படர்ந்திருந்தது=lie:படர் ; | S2 சோகமான=forlorn உருவமொன்று=figure-person+one | M3 கடைசிப்=last பேருந்துக்காகக்=bus+for | V3 காத்தபடி=wait+CONVERB | V2 உட்கார்ந்திருந்தது=sit .
      clauses: 2=main 3=under-2
    story.2:
      say: S3 ஒன்பது=nine பதிப்பாளர்கள்=publisher+PLURAL | T3 ஏற்கெனவே=already | V3 நிராகரித்திருந்த=reject | O2 நாவலை=novel | V2 எண்ணி_வருந்திக்கொண்டிருந்த=brood | C லியோதான்=leo+EMPHASIS | S அது=it .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: T3 ஒரு=one வாரத்துக்குள்=week+within | S3 அது=it | V3 திரும்பப்போகிறது=return | L3 என்பதை=that-clause | V2 அறியாமல்=know:அறி+not , | S அவன்=he | O கையெழுத்துப்_பிரதியை=manuscript | P பெஞ்சில்=bench+on | V விட்டுச்சென்றான்=leave-behind .
      clauses: 3=O2
    story.4:
      say: S பேருந்து=bus ஓட்டுநர்=driver | O2 அதைக்=it | V2 கண்டெடுத்து=find:கண்டெடு+CONVERB , | T3 ஒரே_இரவில்=overnight | V3 படித்து=read+CONVERB , | R பதிப்பாசிரியரான=editor தன்=his:தன் மகளிடம்=daughter | V கொடுத்தார்=hand-verb .
    story.5:
      say: M ஓர்=INDEFINITE ஒப்பந்தத்துடனும்=contract+with+and , | O2 அடுத்த_பாகத்தைக்=sequel | V2 கோரும்=demand | Mb ஓட்டுநரின்=driver+of குறிப்புடனும்=note+with+and | S அது=it | V திரும்பி=return வந்தது=come .
      clauses: 2=in-Mb
  questions:
    - லியோ கையெழுத்துப் பிரதியை எங்கே விட்டுச்சென்றான்? | பெஞ்சில். | பேருந்தில். | நூலகத்தில்.
    - பதிப்பாசிரியர் யார்? | ஓட்டுநரின் மகள். | ஓட்டுநரின் மனைவி. | மியாவின் தோழி.

layers:
  title: அடுக்குகள்
  patterns:
    nested-clauses:
      name: கருத்துக்குள் கருத்து
      shape: O V+அ S O V என்று S V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: இடையில் ஒரு குறிப்பைச் செருகுதல்
      shape: S , … , V
      notes: extra-information aside-after-phrase
  sentences:
    nested-clauses.1:
      say: O3 இந்தப்=this பழங்காலக்=antique கடிகாரத்தை=clock | R3 நமக்கு=we:நாம்+to | V3 விற்ற=sell@nested-clauses | S2 ஆள்=man:ஆள் , | O2 அதன்=its பூர்வீகக்=origin கதை=story முழுவதையும்=whole | V2 இட்டுக்கட்டியிருக்கிறார்=fabricate | L2 என்று=that-clause | S [ நான்=i ] | V சந்தேகிக்கிறேன்=suspect .
      clauses: 2=O 3=in-S2
      also: ((O3 R3)-V3-S2-O2-V2-L2 S) V
      not: விற்ற > விற்று / விற்க / விற்றார் @relative-by-verb-form(விற்ற)
    nested-clauses.2:
      say: S3 அருங்காட்சியகம்=museum | V3 வாங்கிய=buy@nested-clauses | S2 பூச்சாடி=vase | C2 [ ஒரு=INDEFINITE ] நகல்=copy-imitation | L2 என்று=that-clause | S காப்பாட்சியர்=curator | V ஒப்புக்கொண்டார்=admit .
      clauses: 2=O 3=in-S2
      also: S , S3 V3 S2 C2 L2 V
      not: வாங்கிய > வாங்கி / வாங்க / வாங்கியதை @relative-by-verb-form(வாங்கிய)
    nested-clauses.3:
      say: T3 நேற்று=yesterday | V3 மோதிக்கொண்ட=collide@nested-clauses | S2 லாரிகளின்=truck+of ஓட்டுநர்கள்=driver+PLURAL | T2 இன்னும்=still | P2 மருத்துவமனையில்=hospital+in | V2 இருக்கிறார்களா=be+QUESTION | L2 என்று=QUOTATIVE>whether | E [ உனக்குத்=you+DATIVE ] | V தெரியுமா=know+QUESTION ?
      clauses: 2=O 3=in-S2
      also: T3 V3 S2 P2 T2 V2 L2 E V
    nested-clauses.4:
      say: S3 என்=my பதிப்பாசிரியர்=editor | C3 தேவையற்றது=superfluous என்று=QUOTATIVE | V3 கருதிய=consider-regard@nested-clauses | S2 அத்தியாயம்=chapter | E2 வாசகர்களுக்கு=reader+DATIVE | V2 மிகவும்=most பிடித்துப்போனதில்=like+VERBAL_NOUN>favorite+become | E [ எனக்கு=i+DATIVE ] | C மகிழ்ச்சி=glad .
      clauses: 3=in-S2
      also: C3 S3 V3 S2 E2 V2 E C / E , (S3 C3) V3 S2 E2 V2 C
    nested-clauses.5:
      say: S2 மிகக்=very>too குறைவாகத்=little-amount தூங்குபவர்கள்=sleep+NOMINALIZER>sleep+people@nested-clauses | R2 தொற்றுகளுக்கு=infection+PLURAL+to | V2 எளிதில்_ஆளாவார்கள்=prone | L2 என்று=that-clause | S மருத்துவர்கள்=doctor+PLURAL | V எச்சரிக்கிறார்கள்=warn .
      clauses: 2=O
      also: ((S2 R2)-V2-L2 S) V
      not: தூங்குபவர்கள் > தூங்குபவர்களை / தூங்குபவர்களால் / தூங்குபவர்களில் @subject-case(NOMINATIVE)
    the-aside.1:
      say: S [ அந்த=that ] முடிவு=decision , | X@aside-after-phrase சொல்லப்போனால்=incidentally>must+say@extra-information , | M மிக=very>too அவசரமாகவும்=quickly:அவசரமாக+and | Mb எந்தக்=any கலந்தாலோசனையும்=consultation இல்லாமலும்=without+and | V எடுக்கப்பட்டது=take+PASSIVE>make .
      also: X , (S (M Mb)) V / S , X , Mb M V
      not: எடுக்கப்பட்டது > எடுத்துப்பட்டது @verb-form-before(-படு,INFINITIVE) / எடுக்கப்பட்டார் / எடுக்கப்பட்டன @verb-agrees
    the-aside.2:
      say: S என்=my அண்ணன்=older-brother , | X2 இத்தனைக்கும்=incidentally:இத்தனைக்கும்@extra-information | O2 நீண்ட=long உரைகளை=speech+PLURAL | V2 வெறுப்பவன்=abhor+NOMINALIZER , | T கிட்டத்தட்ட=almost இரண்டு=two மணி_நேரம்=hour | V பேசினான்=speak .
      also: S T V ; X2 O2 V2 / X2 S O2 V2 ; T V
    the-aside.3:
      say: S மலைச்=mountain சாலை=road , | X@aside-after-phrase உங்களுக்கு=you:நீங்கள்+DATIVE நினைவிருக்கலாம்=remember+may>remember+probably@extra-information , | T குளிர்காலத்தில்=winter+in | C ஆபத்துக்குப்=treacherous பெயர்போனது=notoriously:பெயர்போன .
      also: X , (S T) C / (S T) C , X
      not: உங்களுக்கு > நீங்கள் / உங்களை / உங்களில் @experiencer-case(DATIVE)
    the-aside.4:
      say: S அவளுக்கும்=she+and [ அவளுடைய=her ] அம்மாவுக்கும்=mother+and உள்ள=exist:உள்ள உருவ_ஒற்றுமை=resemblance , | X@aside-after-phrase நான்=i மிகைப்படுத்தவில்லை=exaggerate+not@extra-information , | C உண்மையிலேயே=really அதிசயமானது=uncanny .
      also: X , S C / S C , X
      not: அதிசயமானது > அதிசயமான / அதிசயமானவள் / அதிசயமாக @form-of-word(அதிசயமான,அதிசயமானது)
    the-aside.5:
      say: S எங்கள்=our முறை=method , | O2 அதை=it | C2 [ ஒரு=INDEFINITE ] முறை=method என்று=QUOTATIVE | V2 அழைக்க=call-name முடியுமானால்=can+if@extra-information , | T ஆரம்பத்தில்=at-first | C சற்றுத்=rather தாறுமாறாக=haphazard | V இருந்தது=be .
      also: O2 C2 V2 , (S T) C V / (T S) , O2 C2 V2 , C V / (S T) C V , O2 C2 V2
    story.1:
      say: R3 தன்=his:தன் கதாபாத்திரங்களுக்கு=character-story+to | V3 உந்துதலாக_இருந்த=inspire | S2 நண்பர்கள்=friend+PLURAL , | M2 தங்கள்=their:தங்கள் சித்திரிப்பைப்=portrait பார்த்துக்=see | V2 கோபப்படுவார்களோ=resent | L2 என்று=that-clause | S லியோ=leo | V பயந்தான்=fear-verb .
      clauses: 2=O 3=in-S2
    story.2:
      say: S அந்த=that நாவல்=novel , | X@aside-after-phrase உண்மையைச்_சொன்னால்=frankly>must+admit , | O அவர்களுடைய=their எல்லா=all விசித்திரப்_பழக்கங்களையும்=idiosyncrasy | M விரிவாக=in-detail | V விவரித்தது=describe .
    story.3:
      say: M அவன்=he>his திகைக்கும்படி=consternation , | S அவனுடைய=his கர்வமான=haughty ராணிக்கு=queen+for:-க்கு முன்மாதிரியான=model-original திருமதி_நோவாக்=ms-novak | O2 அவனைப்=he | V2 பார்க்க=see வேண்டும்=want | L2 என்று=QUOTATIVE | V கேட்டார்=ask-request .
      clauses: 2=O
    story.4:
      say: S3 எல்லோரும்=everyone | C3 கடினமானவள்=difficult என்று=QUOTATIVE | V3 சொல்லும்=say>call-name | S2 அந்த=that ராணிதான்=queen+EMPHASIS | C2 உங்கள்=your:உங்கள் ஒரே=sole விவேகமான=sensible கதாபாத்திரம்=character-story | L2 என்று=that-clause | V நினைக்கிறேன்=think+i .
      clauses: 2=O 3=in-S2
    story.5:
      say: T பிறகு=then , | M ஒரு=one கண்டன=reproach வார்த்தையும்=word இல்லாமல்=without , | S அவர்=she:அவர் | O நாற்பது=forty எழுத்துப்பிழைகளின்=spelling+mistake:பிழை+of பட்டியலை=list | R அவனிடம்=he | V கொடுத்தார்=hand-verb .
  questions:
    - ராணியைப் பற்றித் திருமதி நோவாக் என்ன நினைத்தார்? | அவள் விவேகமானவள். | அவள் கொடூரமானவள். | அவள் சலிப்பூட்டுபவள்.
    - அவர் லியோவிடம் என்ன கொடுத்தார்? | பிழைகளின் பட்டியல். | வழக்கறிஞரின் கடிதம். | கையெழுத்திட ஒரு புத்தகம்.

near-misses:
  title: நூலிழையில்
  patterns:
    deciding-factor:
      name: எல்லாவற்றையும் தீர்மானித்ததைச் சொல்லுதல்
      shape: S மட்டும் இல்லாவிட்டால் , S V
      notes: were-it-not-with(மட்டும்_இல்லாவிட்டால்) unreal-result-with(-இருக்கும்)
    on-the-verge:
      name: நடக்கும் தறுவாயில் இருத்தல்
      shape:
        - S V+உம் தறுவாயில் V
        - S P+இன் விளிம்பில் V
      notes: on-the-verge-with(தறுவாயில்) on-the-verge-with(விளிம்பில்)
  sentences:
    deciding-factor.1:
      say: S2 வருடாந்திர=annual மானியம்=subsidy [ மட்டும்=only ] | V2 இல்லாவிட்டால்=be+not+if@were-it-not-with(இல்லாவிட்டால்) , | S நாடக_அரங்கம்=theater | T எப்போதோ=long-ago | V மூடப்பட்டிருக்கும்=close+PASSIVE+PERFECT .
      also: S2 V2 , T S V / S , S2 V2 , T V
      not: இல்லாவிட்டால் > இல்லாத / இல்லையென்று / இல்லை @were-it-not-with(இல்லாவிட்டால்)
    deciding-factor.2:
      say: S2 உங்கள்=your:உங்கள் விவேகமான=wise ஆலோசனை=counsel [ மட்டும்=only ] | V2 இல்லாவிட்டால்=be+not+if@were-it-not-with(இல்லாவிட்டால்) , | S [ நான்=i ] | P அந்த=that ஒப்பந்தத்தில்=contract+in | V கையெழுத்திட்டிருப்பேன்=sign+PERFECT .
      also: S2 V2 , P S V / S , S2 V2 , P V
      not: கையெழுத்திட்டிருப்பேன் > கையெழுத்திட்டேன் / கையெழுத்திட்டிருக்கிறேன் @unreal-result-with(-இருப்பேன்) / கையெழுத்திட்டான் @verb-agrees
    deciding-factor.3:
      say: T3 தினமும்=daily:தினமும் | O3 பாத்திரங்கள்=dishes | V3 கழுவும்=wash | S2 சலிப்பு=drudgery:சலிப்பு [ மட்டும்=only ] | V2 இல்லாவிட்டால்=be+not+if@were-it-not-with(இல்லாவிட்டால்) , | S என்=my வேலை=job | C கச்சிதமாக=perfect | V இருக்கும்=be .
      clauses: 3=in-S2
      also: ((T3 O3)-V3-S2-V2 S) C V
    deciding-factor.4:
      say: S2 எங்கள்=our கோல்கீப்பரின்=goalkeeper+of அபாரமான=remarkable:அபாரமான துடிப்பு=agility [ மட்டும்=only ] | V2 இல்லாவிட்டால்=be+not+if>without@were-it-not-with(இல்லாவிட்டால்) , | S [ நாங்கள்=we ] | P இறுதிப்_போட்டியில்=final-match+in | V தோற்றிருப்போம்=lose-game+PERFECT .
      also: S2 V2 , P S V / S , S2 V2 , P V
      not: தோற்றிருப்போம் > தோற்றோம் / தோற்கிறோம் / தோற்றிருக்கிறோம் @unreal-result-with(-இருப்போம்)
    deciding-factor.5:
      say: S2 [ அவனுடைய=his ] கூச்சம்=timidity [ மட்டும்=only ] | V2 இல்லாவிட்டால்=be+not+if@were-it-not-with(இல்லாவிட்டால்) , | S [ அவனுடைய=his ] இசைத்=music திறமை=aptitude | E எல்லோருக்கும்=everyone+DATIVE | V தெரிந்திருக்கும்=know .
      also: S2 V2 , E S V
    on-the-verge.1:
      say: S2 நிறுவனம்=company | P2 வீழ்ச்சியின்=collapse-noun+of விளிம்பில்=verge+on@on-the-verge-with(விளிம்பில்) | V2 இருந்தபோது=be+when-link , | S [ ஒரு=INDEFINITE ] கொடையாளர்=philanthropist | O அதன்=its கடன்களை=debt+PLURAL | V அடைத்தார்=pay:அடை .
      also: (S2 P2) V2 , (S O / O , S) V / S , S2 P2 V2 , O V
      not: வீழ்ச்சியின் > வீழ்ச்சியை / வீழ்ச்சியுடன் / வீழ்ச்சியிடம் @owner-case(GENITIVE)
    on-the-verge.2:
      say: T2 இப்போது=now | P2 அழிவின்=extinction+of விளிம்பில்=verge+on@on-the-verge-with(விளிம்பில்) | V2 இருக்கும்=be | S மீன்கள்=fish+PLURAL , | T முன்பு=formerly | P இந்த=this ஆறுகளில்=river+PLURAL+in | V நிறைந்திருந்தன=teem .
      clauses: 2=in-S
      also: (T2-P2-V2-S T P) V
    on-the-verge.3:
      say: S [ நான்=i ] | O2 [ என்=my ] உதவியாளரைக்=assistant | V2 கடிந்துகொள்ளும்=rebuke | L2 தறுவாயில்=about-to>verge@on-the-verge-with(தறுவாயில்) , | O என்=my [ சொந்தத்=own ] தவறைக்=mistake | V கவனித்தேன்=notice .
      also: O2 V2 L2 , S O V
      not: கடிந்துகொள்ளும் > கடிந்துகொள் / கடிந்துகொள்ள / கடிந்துகொண்டு @verb-form-before(தறுவாயில்,ATTRIBUTIVE)
    on-the-verge.4:
      say: T பல=many ஆண்டு=year ஊகங்களுக்குப்=conjecture பிறகு=after , | S விஞ்ஞானிகள்=scientist+PLURAL | O2 மர்மத்தை=mystery | V2 அவிழ்க்கும்=unravel | C தறுவாயில்=about-to>verge@on-the-verge-with(தறுவாயில்) | V இருக்கிறார்கள்=be .
      clauses: 2=in-C
      also: S T O2 V2 C V / T , O2 V2 C S V
      not: அவிழ்க்கும் > அவிழ்க்க / அவிழ்த்து / அவிழ் @verb-form-before(தறுவாயில்,ATTRIBUTIVE)
    on-the-verge.5:
      say: M [ அந்தச்=that ] செய்தியால்=news+by | S [ அவள்=she ] | S2 கண்ணீர்=tear | V2 வந்துவிடும்=come>verge@nearly-with(வந்துவிடும்_அளவுக்கு) | L2 அளவுக்குப்=extent>so-degree | V பூரித்துப்போனாள்=elated .
      also: S M S2 V2 L2 V
    story.1:
      say: S2 டாம்=tom | C2 தூங்கிவிடும்=fall-asleep தறுவாயில்=about-to>verge | V2 இருந்தபோது=be+when-link , | S அவனுடைய=his நாய்=dog | M வெறித்தனமாகக்=hysterically | V குரைக்கத்=bark தொடங்கியது=begin .
    story.2:
      say: O2 அதை=it>animal | V2 அமைதிப்படுத்த=calm-verb முடியாமல்=unable+CONVERB , | S அவன்=he | M அரைமனதுடன்=reluctantly | O அதைப்=it | V3 பின்தொடர்ந்து=follow+CONVERB | P உணவகத்துக்குப்=restaurant+to | V போனான்=go>follow .
    story.3:
      say: P சமையலறையில்=kitchen+in , | S சூடான=hot அடுப்பின்=stove மேல்=on பொசுங்கிக்கொண்டிருந்த=singe துண்டு=towel | C தீப்பிடிக்கும்=catch-fire தறுவாயில்=about-to | V இருந்தது=be .
    story.4:
      say: S2 அவனுடைய=his வீரமான=heroic நாய்=dog மட்டும்=only | V2 இல்லாவிட்டால்=be+not+if , | S டாம்=tom | O எல்லாவற்றையும்=everything | V இழந்திருப்பான்=lose+PERFECT .
    story.5:
      say: L ஆனால்=however | S அந்த=that வீரனோ=hero-brave+CONTRAST , | O2 அடுப்பைப்=stove | V2 புறக்கணித்துவிட்டு=ignore+CONVERB , | O குளிர்சாதனப்_பெட்டியை=refrigerator | M ஏக்கத்துடன்=wistfully | V பார்த்துக்கொண்டிருந்தான்=look>gaze .
  questions:
    - தீப்பிடிக்கும் தறுவாயில் இருந்தது எது? | துண்டு. | திரைச்சீலை. | உணவுப் பட்டியல்.
    - நாயின் கவனம் உண்மையில் எதன் மேல் இருந்தது? | குளிர்சாதனப் பெட்டியின் மேல். | புகையின் மேல். | வெளியே இருந்த பூனையின் மேல்.

economy:
  title: சொற்சிக்கனம்
  patterns:
    leaving-out-repeats:
      name: திரும்ப வருவதை விடுதல்
      shape: S O+உம் , S O+உம் V
      notes: repeat-left-out verb-last
    former-and-latter:
      name: வரிசைப்படி சுட்டுதல்
      shape:
        - முன்னது C , பின்னது C
        - S+உம் S+உம் முறையே O+உம் O+உம் V
      notes: former-latter-with(முன்னது,பின்னது) respectively-with(முறையே)
  sentences:
    leaving-out-repeats.1:
      say: S2 சிலர்=some:சிலர்+people | P2 தன்னியல்பிலும்=spontaneity+in+and@repeat-left-out , | S மற்றவர்கள்=other | P கவனமாகத்=carefully திட்டமிட்ட=plan-verb அன்றாட_ஒழுங்கிலும்=routine+in+and | O மகிழ்ச்சியைக்=happiness | V காண்கிறார்கள்=find:காண் .
      clauses: 2=main
      not: தன்னியல்பிலும் > தன்னியல்பையும் / தன்னியல்பும் / தன்னியல்புக்கும் @location-case(LOCATIVE)
    leaving-out-repeats.2:
      say: E என்=my தங்கைக்கு/தங்கைக்குத்=younger-sister+DATIVE | P அறிவியலில்=science+in | S தனித்திறமை=knack | V உண்டு=exist:உண்டு>have ; | E2 எனக்குச்=i+DATIVE | C2@repeat-left-out சமையலில்=cooking+in .
      clauses: 2=main
      also: அறிவியலில் என் தங்கைக்குத் தனித்திறமை உண்டு; எனக்குச் சமையலில்.
      not: எனக்குச் > நான் / என்னைச் / என்னால் @experiencer-case(DATIVE)
    leaving-out-repeats.3:
      say: O நாவலை/நாவலைக்=novel | S2 முதல்=first விமர்சகர்=critic | C2 கவித்துவமானது=lyrical என்றும்=QUOTATIVE+and@repeat-left-out , | S3 இரண்டாமவர்=second | C3 உணர்வுபூர்வமானது=sentimental என்றும்=QUOTATIVE+and , | S மூன்றாமவர்=third | C சலிப்பானது=tedious என்றும்=QUOTATIVE+and | V சொன்னார்கள்=say>call-name .
      clauses: 2=main 3=main
      also: முதல் விமர்சகர் நாவலைக் கவித்துவமானது என்றும், இரண்டாமவர் உணர்வுபூர்வமானது என்றும், மூன்றாமவர் சலிப்பானது என்றும் சொன்னார்கள்.
    leaving-out-repeats.4:
      say: S [ நாங்கள்=we ] | R விளக்கக்காட்சிக்கு=presentation+to | O இரண்டு=two மணி_நேரமும்=hour+and@repeat-left-out , | Rb கேள்விகளுக்கு=question+PLURAL+to | Ob வெறும்=only:வெறும் பத்து=ten நிமிடமும்=minute+and | V ஒதுக்கினோம்=allot .
      also: (S (R-O Rb-Ob)) V
      not: கேள்விகளுக்கு > கேள்விகளை / கேள்விகளால் / கேள்விகளின் @verb-takes-case(ஒதுக்கு,DATIVE)
    leaving-out-repeats.5:
      say: O3 கூட்டத்தைத்=meeting | V3 தவிர்க்க=avoid+INFINITIVE | S அவள்=she | M நோய்=illness வந்தது=come போல=as-if | V நடித்திருக்கலாம்=feign+PERFECT+can:-லாம் , | L2 ஆனால்=but | V2 [ அப்படிச்=thus@stand-in-word(அப்படி) செய்ய=do ] விரும்பவில்லை=want:விரும்பு+not>choose+not .
      clauses: 2=main
      also: S O3 V3 M V , L2 V2 / O3 V3 M S V , L2 V2 / O3 V3 M V , L2 S V2
    former-and-latter.1:
      say: E என்னிடம்=i+LOCATIVE | S [ ஒரு=INDEFINITE ] பூனையும்=cat+and [ ஒரு=INDEFINITE ] நாயும்=dog+and | V இருக்கின்றன=exist>have ; | S2 முன்னது=former-first@former-latter-with(முன்னது,பின்னது) | C2 சோம்பேறி=lazy , | S3 பின்னது=latter | C3 சுறுசுறுப்பானது=energetic .
      clauses: 2=main 3=main
      also:
        - (E S) V ; (S2 C2 , S3 C3 / S3 C3 , S2 C2)
        - என்னிடம் ஒரு நாயும் ஒரு பூனையும் இருக்கின்றன; முன்னது சுறுசுறுப்பானது, பின்னது சோம்பேறி.
      not: பின்னது > பின்னால் / பின்னதை / பின்னவர் @former-latter-with(முன்னது,பின்னது)
    former-and-latter.2:
      say: P முதன்மைக்=main கட்டடத்திலும்=building+in+and இணைப்புக்_கட்டடத்திலும்=annex+in+and | M முறையே=respectively@respectively-with(முறையே) | S இருபது=twenty , பன்னிரண்டு=twelve அறைகள்=room+PLURAL | V இருக்கின்றன=exist>have .
      also: இணைப்புக் கட்டடத்திலும் முதன்மைக் கட்டடத்திலும் முறையே பன்னிரண்டு, இருபது அறைகள் இருக்கின்றன.
      not: முறையே > முறையை / முறையின் / முறைக்கு @respectively-with(முறையே)
    former-and-latter.3:
      say: P2 முகஸ்துதி=flattery , வெளிப்படையான=candid விமர்சனம்=criticism இரண்டில்=two+in>between | O2 ஒன்றைத்=one | V2 தேர்ந்தெடுக்க=choose வேண்டுமானால்=must+if , | S [ நான்=i ] | O பின்னதையே=latter+EMPHASIS@former-latter-with(முன்னது,பின்னது) | V விரும்புவேன்=prefer .
      also: S P2 O2 V2 , O V / P2 O2 V2 , O S V / P2 S O2 V2 , O V
    former-and-latter.4:
      say: S அவர்களுடைய=their மகனும்=son+and மகளும்=daughter+and | M முறையே=respectively@respectively-with(முறையே) | O விலங்கியலும்=zoology+and மானுடவியலும்=anthropology+and | V படிக்கிறார்கள்=study .
      also: அவர்களுடைய மகளும் மகனும் முறையே மானுடவியலும் விலங்கியலும் படிக்கிறார்கள்.
      not: படிக்கிறார்கள் > படிக்கிறாள் / படிக்கிறான் / படிக்கிறது @verb-agrees
    former-and-latter.5:
      say: S [ நாங்கள்=we ] | O மரம்=wood , எஃகு=steel இரண்டையும்=both | V பரிசீலித்தோம்=consider , | L2 ஆனால்=but | S2 பின்னது=latter@former-latter-with(முன்னது,பின்னது) மட்டுமே=only | M2 போதுமான_அளவு=sufficiently | C2 உறுதியாக=durable:உறுதியான | V2 இருந்தது=be .
      clauses: 2=main
      also: (S O) V , L2 (S2 M2-C2-V2)
    story.1:
      say: S டாமும்=tom+and உமரும்=omar+and | P சூப்=soup போட்டியில்=contest+in | V கலந்துகொண்டார்கள்=take-part ; | S2 முன்னவன்=former-first | M2@manner-after-subject தன்னம்பிக்கையுடன்=confidently , | S3 பின்னவன்=latter | M3@manner-after-subject தவறுதலாக=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S2 டாம்=tom | O2 அரிய=rare மசாலாக்களின்=spice+of மலைக்கவைக்கும்=formidable தொகுப்பையும்=collection+and , | S உமர்=omar | O ஒரேயொரு=sole வெங்காயத்தையும்=onion+and | V கொண்டுவந்தார்கள்=bring .
      clauses: 2=main
    story.3:
      say: M எல்லோரும்=everyone வியக்கும்படி=amazement , | S சமையல்காரரும்=cook-noun+and ஆசிரியரும்=teacher+and | Mb முறையே=respectively | O இரண்டாவது=second , முதல்=first இடங்களைப்=place+PLURAL | V பிடித்தார்கள்=catch>finish-rank .
    story.4:
      say: O3 டாமின்=tom+of உபரிப்=spare பாத்திரத்தையே=pot | S3 தான்=self>he | R3 நடுவர்களிடம்=judge-contest | V3 தூக்கிச்சென்றதை=carry+VERBAL_NOUN | V2 அறிந்து=know:அறி+CONVERB>discover | S உமர்=omar | V அதிர்ந்துபோனான்=aghast .
      clauses: 3=O2
    story.5:
      say: O தன்னிடமே=self தோற்றதை=lose-game+VERBAL_NOUN | S டாம்=tom | M பெருந்தன்மையுடன்=magnanimous | V ஏற்றுக்கொண்டான்=accept>be ; | L2 அதனால்=so | S2 அவன்=he | O2 பதக்கத்தையும்=medal+and , | S3 உமர்=omar | O3 பூக்களையும்=flower+and | V3 வைத்துக்கொண்டார்கள்=keep .
      clauses: 2=main 3=main
  questions:
    - உமர் ஏன் வென்றான்? | தவறுதலாக டாமின் சூப்பைப் பரிமாறினான். | அரிய மசாலாக்களைப் பயன்படுத்தினான். | நடுவர்களுக்கு வெங்காயம் மிகவும் பிடிக்கும்.
    - உமர் எதை வைத்துக்கொண்டான்? | பூக்களை. | பதக்கத்தை. | பாத்திரத்தை.

the-last-word:
  title: கடைசி வார்த்தை
  patterns:
    conceding-then-returning:
      name: ஒன்றை ஒப்புக்கொண்டு தன் கருத்துக்குத் திரும்புதல்
      shape: S V என்பது உண்மைதான் , ஆனாலும் S V
      notes: concede-return-with(உண்மைதான்,ஆனாலும்)
    all-the-more:
      name: வலுச்சேர்க்கும் காரணத்தைச் சொல்லுதல்
      shape: S V+அதால் , S மேலும் C
      notes: all-the-more-with(மேலும்) reason-with(-அதால்)
  sentences:
    conceding-then-returning.1:
      say: S3 [ இந்த=this ] முறை=method | C3 காலங்கடந்தது=outmoded | L3 என்பது=that-clause | C உண்மைதான்=admittedly@concede-return-with(உண்மைதான்,ஆனாலும்) , | L2 ஆனாலும்=but:ஆனாலும் | S2 [ இது=it:இது ] | T2 இப்போதும்=still:இப்போதும் | M2 வேறு=other:வேறு எதையும்=anything>any விட=than | M2b நன்றாக=well | V2 வேலை_செய்கிறது=work-function .
      clauses: 2=main 3=S
      also: S3 C3 L3 C , L2 (S2 T2 M2) M2b V2
      not: என்பது > என்பதை / என்ற / என்பதற்கு @subject-case(NOMINATIVE)
    conceding-then-returning.2:
      say: O3 பல=many பணிகளைத்=task+PLURAL | V3 தானியக்கமாக்க=automate முடியும்=can | L3 என்பது=that-clause | C உண்மைதான்=true+EMPHASIS@concede-return-with(உண்மைதான்,ஆனாலும்) , | L2 ஆனாலும்=but:ஆனாலும் | S2 மனிதப்=human பகுத்தறிவே=judgment+EMPHASIS | T2 இப்போதும்=still:இப்போதும்>remain | C2 தலையாயது=paramount .
      clauses: 2=main 3=S
      also: O3 V3 L3 C , L2 T2 (S2 C2)
      not: ஆனாலும் > ஆனதால் / ஆக / ஆன @concede-return-with(உண்மைதான்,ஆனாலும்)
    conceding-then-returning.3:
      say: S அவர்=he:அவர் | C தனிமை_விரும்பியாக=recluse | V இருக்கலாம்=be+may@concede-return-with(இருக்கலாம்,ஆனால்) , | L2 ஆனால்=but | R3 பக்கத்து_வீட்டுக்காரருக்கு=neighbor+to | V3 உதவ=help+INFINITIVE | T2 [ ஒருபோதும்=never ] | V2 மறுத்ததில்லை=refuse+not .
      clauses: 2=main 3=O2
      also: S C V , L2 (T2 R3) V3 V2 / C V , L2 (S R3-V3 T2) V2
      not: மறுத்ததில்லை > மறுத்தார் / மறுத்திருக்கிறார் / மறுப்பார் @negative-concord(ஒருபோதும்)
    conceding-then-returning.4:
      say: S3 நீ=you | C3 களைப்பாக=tired | V3 இருந்தாய்=be | L3 என்பதை=that-clause | S [ நான்=i ] | V ஒப்புக்கொள்கிறேன்=concede@concede-return-with(ஒப்புக்கொள்கிறேன்,ஆனால்) , | L2 ஆனால்=but | S2 அது=that:அது | O2 உன்=your இழிவான=disparaging பேச்சை=remark | V2 நியாயப்படுத்தாது=excuse-verb+not .
      clauses: 2=main 3=O
      also: (S3-C3-V3-L3 S) V , L2 (S2 O2) V2
    conceding-then-returning.5:
      say: E எங்களுக்குத்=we+DATIVE | S தயக்கங்கள்=qualm+PLURAL | V இருக்கத்தான்=exist+EMPHASIS>have+of-course@concede-return-with(இருக்கத்தான்_செய்தன,ஆனாலும்) செய்தன=do , | L2 ஆனாலும்=but:ஆனாலும் | S3 திட்டம்=plan | V3 வெற்றிபெற்றது=succeed | L3 என்பதே=that-clause | C2 உண்மை=fact .
      clauses: 2=main 3=S2
    all-the-more.1:
      say: V3 பின்பற்ற=emulate+INFINITIVE | E2 [ அவளுக்கு/அவளுக்குப்=she+DATIVE ] | S2 யாரும்=anyone>nobody | V2 இல்லாததால்=exist+not+because>have+because , | S அவளுடைய=her வெற்றி=success | C மேலும்=all-the-more@all-the-more-with(மேலும்) குறிப்பிடத்தக்கது=remarkable .
      also:
        - S , V3 E2 S2 V2 , C
        - அவளுக்குப் பின்பற்ற யாரும் இல்லாததால், அவளுடைய வெற்றி மேலும் குறிப்பிடத்தக்கது.
        - அவளுடைய வெற்றி, அவளுக்குப் பின்பற்ற யாரும் இல்லாததால், மேலும் குறிப்பிடத்தக்கது.
      not: இல்லாததால் > இல்லாவிட்டால் / இல்லாததை / இல்லையென்றால் @reason-with(-அதால்)
    all-the-more.2:
      say: P2 வீடு=house முழுவதும்=throughout>full | S2 குழந்தைகள்=child+PLURAL | V2 இருந்ததால்=be+because , | S [ அந்த=that ] நிசப்தம்=silence:நிசப்தம் | M மேலும்=all-the-more@all-the-more-with(மேலும்) | V அச்சமூட்டியது=unnerving .
      also: ((P2 S2)-V2 S) M V
      not: மேலும் > மேல் / மேலே / மேலான @all-the-more-with(மேலும்)
    all-the-more.3:
      say: S2 நீங்கள்=you:நீங்கள் | C2 இவ்வளவு=so-degree:இவ்வளவு வேலையாக=busy | V2 இருப்பதால்=be+because , | O உங்கள்=your:உங்கள் வருகையை=visit-noun | S [ நான்=i ] | M மேலும்=all-the-more@all-the-more-with(மேலும்) | V மதிக்கிறேன்=value-verb .
      also:
        - S2 C2 V2 , S O M V
        - S , S2 C2 V2 , O M V
    all-the-more.4:
      say: P2 துல்லியம்=accuracy பற்றிய=about புத்தகத்தில்=book+in | V2 இடம்பெறுவதால்=appear:இடம்பெறு+because , | S [ இந்தத்=this ] தவறு=mistake | C மேலும்=all-the-more@all-the-more-with(மேலும்) முரணானது=ironic .
      also: S P2 V2 C
    all-the-more.5:
      say: P2 சுற்றுவட்டாரத்தில்=vicinity+in | S2 வேறு=other:வேறு நூலகம்=library | V2 இல்லாததால்=exist+not+because , | S இந்த=this நூலகம்=library | E நமக்கு=we:நாம்+DATIVE | M மேலும்=all-the-more@all-the-more-with(மேலும்) | V தேவைப்படுகிறது=need .
      also: (P2 S2) V2 , (S E) M V
      not: மேலும் > மேல் / மேலே / மேலான @all-the-more-with(மேலும்)
    story.1:
      say: P2 ஊருக்கு=town+to | V2 வந்து=come+CONVERB>arrive | T பத்து=ten ஆண்டுகள்=year கழித்து=later>after , | S மியா=mia | O தன்=her:தன் நண்பர்கள்=friend எல்லோரையும்=everyone>all | M இரவு_உணவுக்கு=dinner+to | V அழைத்தாள்=invite .
    story.2:
      say: S3 நான்=i | O3 உங்களை=you-plural | T3 அடிக்கடி=often | V3 காக்க=wait வைத்தது=CAUSATIVE+VERBAL_NOUN | C உண்மைதான்=admittedly , | L2 ஆனால்=but | T2 இன்றிரவு=tonight | S2 நான்தான்=i+EMPHASIS | T2b முதலில்=first | V2 வந்தேன்=come>arrive .
      clauses: 2=main 3=S
    story.3:
      say: S2 நான்=i | P2 இங்கே=here | C2 ஓர்=INDEFINITE அந்நியராக=stranger+as | V2 வந்ததால்=come+because , | S உங்கள்=your:உங்கள் நட்பு=friendship | C மேலும்=all-the-more மதிப்புமிக்கது=precious .
    story.4:
      say: M மறைமுக=tacit ஒப்பந்தத்தின்படி=agreement+in-accordance-with , | S2 லியோ=leo | O2 அவளுடைய=her கைக்கடிகாரத்தை=watch-noun | M2 ஒரு=one மணி_நேரம்=hour முன்னால்=ahead | V2 மாற்றிவைத்திருந்ததை=set-clock+VERBAL_NOUN | S யாரும்=anyone>nobody | V குறிப்பிடவில்லை=mention+not .
      clauses: 2=O
    story.5:
      say: X அன்பான=dear மியா=mia , | S நீங்கள்=you:நீங்கள் | T சில_சமயம்=sometimes>not+always | V நேரம்_தவறலாம்=time+fail-to+may>punctual+may , | L2 ஆனால்=but | S2 உங்களுக்காகக்=you:நீங்கள்+for காத்திருந்தது=wait>wait-noun | T2 ஒருபோதும்=never>always | V2 வீண்போனதில்லை=waste:வீண்போ+not>worth .
      clauses: 2=main
  questions:
    - மியா எதைக் கொண்டாடினாள்? | ஊருக்கு வந்து பத்து ஆண்டுகள் ஆனதை. | தன் பிறந்தநாளை. | தன் புதிய ஸ்டுடியோவை.
    - அவள் எப்படி முதலில் வந்தாள்? | லியோ அவளுடைய கைக்கடிகாரத்தில் நேரத்தை மாற்றியிருந்தான். | டாக்சியில் வந்தாள். | மற்றவர்கள் வழிதவறிவிட்டார்கள்.
