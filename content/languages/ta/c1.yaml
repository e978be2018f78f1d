emphasis:
  title: அழுத்திச் சொல்லுதல்
  patterns:
    singling-out:
      name: ஒருவரையோ ஒன்றையோ தனித்துக் காட்டுதல்
      shape:
        - O V+அது C+தான்
        - S+தான் O V
      notes: single-out-with(-தான்) action-as-noun-with(-அது)
      forms:
        - கண்டுபிடித்தாள் → கண்டுபிடித்தது நீனாதான்
    leading-up:
      name: முக்கியச் செய்தியை நோக்கிச் செல்லுதல்
      shape: S V+அது C
      notes: lead-up-with(-அது) no-verb-be
      forms:
        - விரும்புகிறேன் → நான் விரும்புவது
  sentences:
    singling-out.1:
      say: P2 பழைய=old பாலத்தின்=bridge அருகில்=near | O2 புதைபடிவத்தைக்=fossil | V2 கண்டுபிடித்தது=find+VERBAL_NOUN | C நீனாதான்=nina+EMPHASIS@single-out-with(-தான்) .
      clauses: 2=S
      also: (C P2) O2 V2
      not: கண்டுபிடித்தது > கண்டுபிடித்து / கண்டுபிடிக்க / கண்டுபிடி @form-needed(VERBAL_NOUN)
    singling-out.2:
      say: S இந்த=this வடிவமைப்பின்=design+of எளிமைதான்=simplicity+EMPHASIS@single-out-with(-தான்) | O இதை=it:இது | M இவ்வளவு=so-degree:இவ்வளவு | V அழகாக்குகிறது=beautiful+make:ஆக்கு .
      also: O S M V
    singling-out.3:
      say: S3 நான்=i | O3 ஸ்டுடியோவை=studio | V3 மூட=close விரும்பியபோது=want:விரும்பு+when-link | R2 [ எனக்குத்=i+to ] | V2 தைரியமூட்டியது=reassure+VERBAL_NOUN | C நீங்கள்தான்=you:நீங்கள்+EMPHASIS@single-out-with(-தான்) .
      clauses: 2=S 3=under-2
      also: (S3 O3) V3 (R2-V2 C) / C S3 O3 V3 R2 V2
      not: நீங்கள்தான் > உங்களைத்தான் / உங்களுக்குத்தான் / உங்கள்தான் @form-needed(NOMINATIVE)
    singling-out.4:
      say: P டோக்கியோவில்தான்=tokyo+in+EMPHASIS@single-out-with(-தான்) | S [ நாம்=we:நாம் ] | T முதன்முதலாக/முதன்முதலாகப்=first-time | M ஒரு=INDEFINITE பெரிய=large திட்டத்தில்=project+in | V இணைந்து_பணியாற்றினோம்=collaborate .
      also:
        - (P S T M) V
        - டோக்கியோவில்தான் நாம் முதன்முதலாகப் பெரிய திட்டத்தில் இணைந்து பணியாற்றினோம்.
        - நாம் டோக்கியோவில்தான் முதன்முதலாகப் பெரிய திட்டத்தில் இணைந்து பணியாற்றினோம்.
        - நாம் முதன்முதலாக டோக்கியோவில்தான் பெரிய திட்டத்தில் இணைந்து பணியாற்றினோம்.
      not: டோக்கியோவில்தான் > டோக்கியோதானில் @word-before-word(-இல்,-தான்) / டோக்கியோவைத்தான் / டோக்கியோவுக்குத்தான் @location-case(LOCATIVE)
    singling-out.5:
      say: O2 சக_ஊழியர்களைப்=colleague+PLURAL | V2 புண்படுத்துவது=offend+VERBAL_NOUN | C அவருடைய=his:அவருடைய விமர்சனம்=criticism அல்ல=not:அல்ல , | Cb [ அவருடைய=his:அவருடைய ] கிண்டல்தான்=sarcasm+EMPHASIS@single-out-with(-தான்) .
      clauses: 2=S
      also:
        - O2 V2 Cb , C / C , Cb O2 V2
        - அவருடைய சக ஊழியர்களைப் புண்படுத்துவது அவருடைய விமர்சனம் அல்ல, கிண்டல்தான்.
        - அவருடைய சக ஊழியர்களைப் புண்படுத்துவது அவருடைய கிண்டல்தான், விமர்சனம் அல்ல.
        - சக ஊழியர்களைப் புண்படுத்துவது அவருடைய கிண்டல்தான், விமர்சனம் அல்ல.
    leading-up.1:
      say: E2 எனக்குத்=i+DATIVE | V2 தேவைப்படுவது=need+VERBAL_NOUN@lead-up-with(-அது) | C நல்ல=good காற்றோட்டமுள்ள=ventilation+with:உள்ள விசாலமான=spacious அறை=room .
      clauses: 2=S
      also: எனக்குத் தேவைப்படுவது விசாலமான, நல்ல காற்றோட்டமுள்ள அறை.
      not: தேவைப்படுவது > தேவைப்பட / தேவைப்பட்டு / தேவைப்படுவதை @lead-up-with(-அது)
    leading-up.2:
      say: P2 நீனாவிடம்=nina+LOCATIVE | S2 நாங்கள்=we | M2 மிகவும்=most | V2 போற்றுவது=admire+VERBAL_NOUN@lead-up-with(-அது) , | C கடினமான=difficult காலங்களில்=times-period+in அவள்=she>her காட்டும்=show மனவுறுதிதான்=resilience+EMPHASIS .
      clauses: 2=S
      also:
        - S2 P2 M2 V2 , C
        - நீனாவிடம் நாங்கள் மிகவும் போற்றுவது, அவள் கடினமான காலங்களில் காட்டும் மனவுறுதிதான்.
        - நாங்கள் நீனாவிடம் மிகவும் போற்றுவது, அவள் கடினமான காலங்களில் காட்டும் மனவுறுதிதான்.
    leading-up.3:
      say: R2 ஆராய்ச்சியாளர்களுக்குக்=researcher+PLURAL+to | V2 கவலையளிப்பது=worry-someone+VERBAL_NOUN@lead-up-with(-அது) , | C நம்=our:நம் ஆறுகளில்=river+PLURAL+in பல்லுயிர்_வளம்=biodiversity குறைவதுதான்=diminish+VERBAL_NOUN>loss .
      clauses: 2=S
      also: C R2 V2
    leading-up.4:
      say: T2 சலிப்பான=tedious கூட்டத்துக்குப்=meeting பிறகு=after | S2 நான்=i | V2 விரும்புவதெல்லாம்=want:விரும்பு+all@lead-up-with(-அதெல்லாம்) | C புத்துணர்வூட்டும்=refreshing நடைதான்=walk-noun+EMPHASIS .
      clauses: 2=S
      also: S2 T2 V2 C / S2 V2 T2 C
      not: விரும்புவதெல்லாம் > விரும்பு எல்லாம் / எல்லாம் விரும்பி / விரும்பி எல்லாம் @lead-up-with(-அதெல்லாம்)
    leading-up.5:
      say: S2 நீங்கள்=you:நீங்கள் | T2 முதலில்=first-adv | V2 செய்ய=do வேண்டியது=should+VERBAL_NOUN@lead-up-with(வேண்டியது) , | C சமையலறையிலுள்ள=kitchen+in எல்லா=all>every மின்சாதனங்களின்=appliance+of பிளக்கையும்=unplug+PART கழற்றுவதுதான்=unplug+VERBAL_NOUN .
      clauses: 2=S
      also: T2 S2 V2 , C / C (S2 T2) V2
      not: வேண்டியது > வேண்டிய / வேண்டி / வேண்டியதை @lead-up-with(வேண்டியது)
    story.1:
      say: T தினமும்=every:தினமும் காலையில்=morning+in , | P2 தன்=his:தன் தோட்டத்திலிருந்து=garden+from | S2 இன்னொரு=other:இன்னொரு நாற்று=seedling | V2 மறைந்திருப்பதைத்=disappear+VERBAL_NOUN | S திரு._சில்வா=mr-silva | V கண்டார்=see:காண்>discover .
      clauses: 2=O
    story.2:
      say: O2 என்=my காய்கறிகளை=vegetable+PLURAL | V2 அழிப்பது=destroy+VERBAL_NOUN | X நிச்சயமாக=certain:நிச்சயமான | C உங்கள்=your:உங்கள் நாய்தான்=dog+EMPHASIS .
      clauses: 2=S
    story.3:
      say: T2 குளிரான=chilly ஓர்=INDEFINITE இரவு=night முழுவதும்=throughout | M2 அவருடன்=he:அவர்+with | O2 தோட்டத்தைக்=garden | V2 கண்காணிக்க=watch:கண்காணி+INFINITIVE | S டாம்=tom | M அரைமனதுடன்=reluctantly | V சம்மதித்தான்=agree-consent .
      clauses: 2=O
    story.4:
      say: T2 நள்ளிரவில்=midnight+at | S2 அவர்கள்=they | V2 பார்த்தது=see+VERBAL_NOUN , | P3 லெட்டூஸ்_கீரையை=lettuce நோக்கி=toward | V3 அணிவகுத்த=march-verb | C நத்தைப்=snail படையைத்தான்=army+EMPHASIS .
      clauses: 2=S 3=in-C
    story.5:
      say: T மறுநாள்=next:மறு+day , | R நாயிடம்=dog | M2 முறையாக=formal | V2 மன்னிப்புக்_கேட்டு=apologize+CONVERB>apology , | O ஒரு=INDEFINITE பிரம்மாண்டமான=enormous எலும்பையும்=bone+also | V கொடுத்தார்கள்=give>receive .
  questions:
    - காய்கறிகளை அழித்தது எது? | நத்தைகள். | புறாக்கள். | டாமின் நாய்.
    - மன்னிப்புக் கேட்டதோடு நாய்க்கு என்ன கொடுத்தார்கள்? | எலும்பு. | பந்து. | போர்வை.

whatever-happens:
  title: என்ன நடந்தாலும்
  patterns:
    no-matter-how:
      name: அளவு ஒரு பொருட்டல்ல என்று சொல்லுதல்
      shape: எவ்வளவு V+ஆலும் , S V
      notes: no-matter-with(எவ்வளவு_…_-ஆலும்) clause-before-main
    covering-every-case:
      name: எல்லாச் சாத்தியங்களையும் உள்ளடக்குதல்
      shape:
        - என்ன V+ஆலும் , S V
        - V+ஆலும் V+ஆவிட்டாலும் , S V
      notes: no-matter-with(-ஆலும்) whether-or-not-with(-ஆலும்_…_-ஆவிட்டாலும்)
      forms:
        - எங்கே → எங்கே போனாலும்
        - யார் → யாராக இருந்தாலும்
  sentences:
    no-matter-how.1:
      say: S சாரா=sara | C2 எவ்வளவு=how-much>how களைப்பாக=tired | V2 இருந்தாலும்=be+even-if>be+no-matter@no-matter-with(எவ்வளவு_…_-ஆலும்) , | R [ தன்=her:தன் ] நோயாளிகளிடம்=patient+PLURAL | T எப்போதும்=always | M இங்கிதமாக=tactful | V நடந்துகொள்வாள்=act:நடந்துகொள்>be .
      also: S C2 V2 , T R M V / C2 V2 , (S R T) M V / S C2 V2 , T M , R V
    no-matter-how.2:
      say: S2 நீ=you | O2 [ என்னை/என்னைப்=i ] | M2 எவ்வளவு=how-much>how+much | V2 புகழ்ந்தாலும்=flatter+even-if>flatter+no-matter@no-matter-with(எவ்வளவு_…_-ஆலும்) , | S [ நான்=i ] | R [ உனக்கு=you+to ] | O [ என்=my ] காரை=car | V இரவல்_கொடுக்க=lend மாட்டேன்=not:மாட்டேன் .
      also:
        - (S2 O2) M2 V2 , (S R O) V / (O2 M2) S2 V2 , (S R O) V
        - நீ எவ்வளவு என்னைப் புகழ்ந்தாலும், நான் உனக்கு என் காரை இரவல் கொடுக்க மாட்டேன்.
        - நீ எவ்வளவு என்னைப் புகழ்ந்தாலும், நான் என் காரை உனக்கு இரவல் கொடுக்க மாட்டேன்.
        - எவ்வளவு நீ என்னைப் புகழ்ந்தாலும், நான் உனக்கு என் காரை இரவல் கொடுக்க மாட்டேன்.
      not: புகழ்ந்தாலும் > புகழ்ந்தால் / புகழ்ந்து / புகழ்ந்ததால் @no-matter-with(எவ்வளவு_…_-ஆலும்)
    no-matter-how.3:
      say: S2 [ நாங்கள்=we ] | O2 பால்கனியை/பால்கனியைச்=balcony | T2 எத்தனை=how-many>how முறை=time-occasion>often | V2 சுத்தம்_செய்தாலும்=clean-verb+even-if>clean-verb+no-matter@no-matter-with(எத்தனை_…_-ஆலும்) , | S புறாக்கள்=pigeon+PLURAL | V திரும்பத்_திரும்ப=again:திரும்பத்_திரும்ப>always+return வருகின்றன=come .
      also:
        - O2 (S2 T2) V2 , S V
        - நாங்கள் எத்தனை முறை பால்கனியைச் சுத்தம் செய்தாலும், புறாக்கள் திரும்பத் திரும்ப வருகின்றன.
        - எத்தனை முறை நாங்கள் பால்கனியைச் சுத்தம் செய்தாலும், புறாக்கள் திரும்பத் திரும்ப வருகின்றன.
      not: சுத்தம்_செய்தாலும் > சுத்தம்_செய்தால் / சுத்தம்_செய்ய / சுத்தம்_செய்ததால் @no-matter-with(எத்தனை_…_-ஆலும்)
    no-matter-how.4:
      say: C2 எவ்வளவு=how-much>how நம்பத்தக்கதாகத்=plausible | V2 தோன்றினாலும்=sound-verb+even-if>sound-verb+no-matter@no-matter-with(எவ்வளவு_…_-ஆலும்) , | O ஒவ்வொரு=every வதந்தியையும்=rumor | S [ ஒரு=INDEFINITE ] பத்திரிகையாளர்=journalist | V சரிபார்க்க=check வேண்டும்=must .
      also: (C2-V2 O S) V
    no-matter-how.5:
      say: S2 பணி=task | C2 எவ்வளவு=how-much>how மலைப்பாகத்=daunting | V2 தோன்றினாலும்=seem+even-if>seem+no-matter@no-matter-with(எவ்வளவு_…_-ஆலும்) , | S இந்தப்=this பெண்கள்=woman+PLURAL | O [ அதை=it ] | V முடித்துவிடுவார்கள்=finish .
      also: S2 C2 V2 , O S V / S , S2 C2 V2 , O V
      not: தோன்றினாலும் > தோன்றினால் / தோன்று / தோன்றியதால் @no-matter-with(எவ்வளவு_…_-ஆலும்)
    covering-every-case.1:
      say: P2 வேலையில்=work-noun+at | S2 என்ன=what>whatever | V2 நடந்தாலும்=happen+even-if@no-matter-with(என்ன_…_-ஆலும்) , | S [ நீ=you ] | T எப்போதும்=always | R என்னிடம்=i+to:-இடம் | V மனம்விட்டுப்_பேசலாம்=confide+can:-லாம் .
      also: P2 S2 V2 , (S T R) V / S P2 S2 V2 , (T R) V
      not: நடந்தாலும் > நடந்தால் / நடந்ததால் / நடந்து @no-matter-with(என்ன_…_-ஆலும்)
    covering-every-case.2:
      say: S2 இந்தச்=this சாதுரியமான=ingenious இயந்திர_அமைப்பை=mechanism வடிவமைத்தவர்=design-verb+NOMINALIZER | C2 யாராக=who>whoever | V2 இருந்தாலும்=be+even-if@no-matter-with(யாராக_இருந்தாலும்) , | E அவருக்குக்=he:அவர்+DATIVE | M கடிகாரங்களைப்=clock+PLURAL பற்றி=about | S நிறைய=much | V தெரிந்திருந்தது=know .
    covering-every-case.3:
      say: S2 முடிவு=result | E2 [ நமக்குப்=we:நாம்+DATIVE ] | V2 பிடித்தாலும்=like+even-if>like+whether பிடிக்காவிட்டாலும்=like+not+even-if@whether-or-not-with(-ஆலும்_…_-ஆவிட்டாலும்) , | S [ நாம்=we:நாம் ] | O பில்லைச்=bill>invoice | V செலுத்த=pay வேண்டும்=must .
      also: S , S2 E2 V2 , O V
      not: பிடிக்காவிட்டாலும் > பிடிக்காவிட்டால் / பிடிக்காது / பிடிக்கவில்லை @whether-or-not-with(-ஆலும்_…_-ஆவிட்டாலும்)
    covering-every-case.4:
      say: S மியா=mia | P2 எங்கே=where>wherever | V2 போனாலும்=go+even-if@no-matter-with(எங்கே_…_-ஆலும்) , | O [ ஓர்=INDEFINITE ] ஓவிய_நோட்டையும்=sketchbook+and | Ob சில=a-few பென்சில்களையும்=pencil+and | V எடுத்துச்செல்வாள்=take .
      also: (S P2-V2) (O Ob) V
      not: போனாலும் > போனால் / போய் / போனதால் @no-matter-with(எங்கே_…_-ஆலும்)
    covering-every-case.5:
      say: S [ நீங்கள்=you:நீங்கள் ] | O2 எந்தப்=which>whichever பயணத்_திட்டத்தைத்=itinerary | V2 தேர்ந்தெடுத்தாலும்=choose+even-if@no-matter-with(எந்த_…_-ஆலும்) , | P தீபகற்பத்தில்=peninsula+on | T இரண்டு=two இரவுகள்=night+PLURAL | V தங்குவீர்கள்=stay>spend-time .
      also: S O2 V2 , T P V / O2 V2 , (S P T) V
    story.1:
      say: S3 என்ன=what>whatever | V3 நடந்தாலும்=happen+even-if | P2 அவளுடைய=her விருந்தில்=party+at | O2 கிட்டார்=guitar | V2 வாசிப்பதாக=play-music+that-clause:-அதாக | S உமர்=omar | R தன்=his:தன் மகளுக்கு=daughter+to | V வாக்களித்தான்=promise .
      clauses: 2=O 3=under-2
    story.2:
      say: T அன்று=that:அன்று+day , | M2 எவ்வளவு=how-much>how+hard-adv | V2 தேடியும்=search+even-if>search+no-matter | E அவனால்=he+by | O கிட்டாரைக்=guitar | V கண்டுபிடிக்க=find முடியவில்லை=can+not .
    story.3:
      say: E2 உன்னிடம்=you+LOCATIVE | S2 இசைக்கருவி=instrument | V2 இருந்தாலும்=exist+even-if>have+whether இல்லாவிட்டாலும்=not+even-if , | S பத்துக்=ten குழந்தைகள்=child+PLURAL | O இசை_நிகழ்ச்சியை=concert | V எதிர்பார்க்கிறார்கள்=expect .
    story.4:
      say: S அவன்=he | O பாத்திரங்களையும்=pot+and மரக்=wooden கரண்டிகளையும்=spoon+and | V வழங்கினான்=hand-out ; | S2 அந்தத்=that திடீர்=spontaneous இசை_நிகழ்ச்சி=concert | O2 அபாரமான=phenomenal வெற்றி=success | V2 பெற்றது=get>be .
      clauses: 2=main
    story.5:
      say: P2 உன்=your பாத்திரங்களிலிருந்து=pot+from | T2 இதுவரை=ever:இதுவரை | V2 வந்தவற்றிலேயே=come+NOMINALIZER+among:-இல் | S இதுதான்=this:இது>that | C மிகச்=most சிறந்தது=good:சிறந்த .
  questions:
    - உமரின் பிரச்சினை என்ன? | கிட்டாரைத் தொலைத்துவிட்டான். | கையைக் காயப்படுத்திக்கொண்டான். | பாட்டுகளை மறந்துவிட்டான்.
    - குழந்தைகள் பாத்திரங்களை வைத்து என்ன செய்தார்கள்? | இசை எழுப்பினார்கள். | சூப் செய்தார்கள். | கோபுரம் கட்டினார்கள்.

hindsight:
  title: திரும்பிப் பார்க்கையில்
  patterns:
    another-present:
      name: அன்று வேறாக நடந்திருந்தால் இன்று
      shape: S V+இருந்தால் , இப்போது S V
      notes: mixed-condition unreal-past-with(-இருந்தால்)
      forms:
        - முடித்திருந்தால் … இருப்பான், இருந்திருப்பான்
    deducing-the-past:
      name: நடந்ததை ஊகித்தல்
      shape:
        - S V+இருக்க வேண்டும்
        - S V+இருக்கலாம்
        - S V+இருக்க முடியாது
      notes: past-deduction-with(-இருக்க_வேண்டும்) possibility-with(-இருக்கலாம்)
  sentences:
    another-present.1:
      say: S2 நான்=i | T2 நேற்றிரவு=last-night | O2 [ என்=my ] போனை=phone | V2 சார்ஜ்_செய்திருந்தால்=charge-battery+PERFECT+if@mixed-condition , | T இப்போது=now | S [ நாம்=we:நாம் ] | V வழிதவறி=lost நிற்க=stand>be மாட்டோம்=not:மாட்டேன் .
      also: (S2 T2 O2) V2 , (T S) V
    another-present.2:
      say: S2 [ நீ=you ] | O2 நல்ல=good காலணிகளை=shoe+PLURAL | V2 அணிந்திருந்தால்=wear+PERFECT+if@mixed-condition , | T இப்போது=now | E [ உனக்குக்=you+DATIVE ] | S கொப்புளங்கள்=blister+PLURAL | V இருக்காது=exist+not>have+not .
      also: (S2 O2) V2 , (T E-S) V
      not: அணிந்திருந்தால் > அணிந்திருந்த / அணிந்தாய் / அணிய @unreal-past-with(-இருந்தால்)
    another-present.3:
      say: S [ அவன்=he ] | O2 [ தன்=his:தன் ] தொழிற்பயிற்சியை=apprenticeship | V2 முடித்திருந்தால்=finish+PERFECT+if@mixed-condition , | T இன்று=today | C தச்சராக=carpenter | V இருப்பான்=be+FUTURE .
      also: O2 V2 , (S T) C V / O2 S V2 , T C V
      not: இருப்பான் > இருந்தான் / இருக்கிறான் @unreal-result-with(இருப்பான்) / இருக்கும் @verb-agrees
    another-present.4:
      say: S2 அவர்கள்=they | O2 [ தங்கள்=their:தங்கள் ] பரம்பரைச்_சொத்தை=inheritance | V2 வீணடித்திருக்காவிட்டால்=squander+PERFECT+not+if@mixed-condition , | S பழத்தோட்டம்=orchard | T இன்னும்=still | E அவர்களுக்குச்=they+DATIVE | V சொந்தமாக=own-verb இருக்கும்=be+FUTURE .
      also: (S2 O2) V2 , (S T) E V
    another-present.5:
      say: S2 [ அவளுடைய=her ] பெற்றோர்=parent | M2 அவ்வளவு=so-degree+much | V2 தியாகம்_செய்திருக்காவிட்டால்=sacrifice-verb+PERFECT+not+if@mixed-condition , | S சாரா=sara | T இன்று=today | C மருத்துவராக=doctor | V இருப்பாளா=be+FUTURE+QUESTION ?
      also: S2 M2 V2 , T S C V / S , S2 M2 V2 , T C V
      not: இருப்பாளா > இருந்தாளா / இருக்கிறாளா @unreal-result-with(இருப்பாள்) / இருக்குமா @verb-agrees
    deducing-the-past.1:
      say: P2 எங்கும்=everywhere | S2 துணுக்குகள்=crumb+PLURAL | V2 கிடப்பதால்=lie+because>exist+because , | S யாரோ=someone | O கேக்கைச்=cake | V சாப்பிட்டிருக்க=eat+PERFECT | Vb வேண்டும்=must-deduction@past-deduction-with(-இருக்க_வேண்டும்) .
      also: S2 P2 V2 , S O V Vb
      not: சாப்பிட்டிருக்க > சாப்பிட்டு / சாப்பிட்ட / சாப்பிட்டார் @past-deduction-with(-இருக்க_வேண்டும்)
    deducing-the-past.2:
      say: S உன்=your பாஸ்போர்ட்=passport | V காலாவதியாகியிருக்க=expire+PERFECT | Vb முடியாது=can+not@past-deduction-with(-இருக்க_முடியாது) , | L2 [ ஏனென்றால்=because ] | S2 [ நீ=you ] | T2 கடந்த=last-previous ஆண்டுதான்=year+only:-தான் | O2 [ அதைப்=it ] | V2 புதுப்பித்தாய்=renew .
      also: S V Vb , L2 T2 S2 O2 V2
    deducing-the-past.3:
      say: O2 அலுவலகத்தை=office | V2 ஒழுங்குபடுத்தும்போது=tidy-verb+while | S நான்=i | O ரசீதைக்=receipt | V கைமறதியாக_வைத்திருக்கலாம்=misplace+PERFECT+may@past-deduction-with(-இருக்கலாம்) .
      also: (S O2) V2 O V
    deducing-the-past.4:
      say: S ரேடியேட்டர்கள்=radiator+PLURAL | V குளிர்ந்திருக்கின்றன=cold+be , | L2 அதனால்=so | T2 இரவில்=night+during:-இல் | S2 வெப்பமூட்டி=heating | V2 நின்றிருக்க=stop+PERFECT வேண்டும்=must-deduction@past-deduction-with(-இருக்க_வேண்டும்) .
      clauses: 2=main
      also: S V , L2 S2 T2 V2
      not: நின்றிருக்க > நின்று / நின்ற / நின்றது @past-deduction-with(-இருக்க_வேண்டும்)
    deducing-the-past.5:
      say: M கடினமான=difficult நிலப்பரப்பின்=terrain காரணமாக/காரணமாகத்=because-of | S மலையேறுபவர்கள்=mountaineer+PLURAL | V திரும்பிச்_சென்றிருக்கலாம்=turn-back+PERFECT+may@past-deduction-with(-இருக்கலாம்) .
      also: மலையேறுபவர்கள் கடினமான நிலப்பரப்பின் காரணமாகத் திரும்பிச் சென்றிருக்கலாம்.
      not: திரும்பிச்_சென்றிருக்கலாம் > திரும்பிச்_சென்றலாம் / திரும்பிச்_செல்லிருக்கலாம் / திரும்பிச்_சென்றிருலாம் @form-of-word(செல்,சென்றிருக்கலாம்)
    story.1:
      say: S மியா=mia | P தன்=her:தன் ஸ்டுடியோ=studio வாசலில்=door:வாசல்+at | O ஒரு=INDEFINITE வயலட்=violet பூங்கொத்தைக்=bouquet | V கண்டாள்=see:காண்>find , | L2 ஆனால்=but | S2 குறிப்பு=note எதுவும்=anything | V2 இல்லை=exist+not .
      clauses: 2=main
    story.2:
      say: S கூச்சமுள்ள=timid ரசிகர்=admirer யாரோ=someone | O2 அதை=it>they | R2 உனக்காக=you+for | V2 வைத்துவிட்டு=put+CONVERB>leave-behind | V ஓடிப்போயிருக்க=run-away+PERFECT வேண்டும்=must-deduction .
    story.3:
      say: S2 நான்=i | T2 நேரத்துக்கு=on-time | P2 வேலைக்கு=work-noun+to | V2 வந்திருந்தால்=come+PERFECT+if , | S3 அது=it | C3 யார்=who | L3 என்று=QUOTATIVE | V தெரிந்திருக்கும்=know .
      clauses: 3=O
    story.4:
      say: O3 சாராவுக்கான=sara+for பரிசைத்=gift | V3 தேடி=look-for+CONVERB | S2 உமர்=omar | V2 ஓடிவரும்=rush-in | L2 வரை=until , | S அவர்கள்=they | T நாள்=day முழுவதும்=throughout>all | V ஊகித்துக்கொண்டிருந்தார்கள்=speculate .
      clauses: 3=under-2
    story.5:
      say: O2 காலணி_நாடாவைக்=shoelace | V2 கட்டும்போது=tie+while | S நான்=i | O பூக்களை=flower+PLURAL | P இங்கே=here | V வைத்திருக்க=put+PERFECT>leave-behind வேண்டும்=must-deduction !
  questions:
    - பூக்கள் உண்மையில் யாருக்காக வாங்கியவை? | சாராவுக்காக. | மியாவுக்காக. | நீனாவுக்காக.
    - உமர் எதற்காகப் பூக்களைக் கீழே வைத்திருப்பான்? | காலணி நாடாவைக் கட்ட. | போனை எடுக்க. | சாவிகளைத் தேட.

saying-it-briefly:
  title: சுருக்கமாகச் சொல்லுதல்
  patterns:
    act-after-act:
      name: அடுத்தடுத்த செயல்களைச் சுருக்கமாக இணைத்தல்
      shape:
        - O V+விட்டு , S V
        - O V+அ S V
      notes: linking-verb-form(-விட்டு) shared-subject relative-by-verb-form(-அ)
      forms:
        - சேகரித்து → சேகரித்துவிட்டு
        - வளர்ந்தேன் → வளர்ந்த நான்
    accompanying-circumstance:
      name: கூடவே நடப்பதைச் சேர்த்தல்
      shape:
        - O V+படி S V
        - O V+கொண்டே S V
        - S V+அ , S V
      notes: accompanying-with(-படி) accompanying-with(-கொண்டே)
      forms:
        - பிடித்த → பிடித்தபடி
        - பிடித்து → பிடித்துக்கொண்டே
  sentences:
    act-after-act.1:
      say: O2 ஒப்பந்தத்தின்=contract+of ஒவ்வொரு=every பக்கத்தையும்=page | V2 கூர்ந்து_ஆராய்ந்துவிட்டு=scrutinize+CONVERB@linking-verb-form(-விட்டு) , | S திருமதி_நோவாக்=ms-novak | T கடைசியில்=finally | P [ அதில்=it+in ] | V கையெழுத்திட்டார்=sign .
      also: O2 V2 , (S T P) V / S O2 V2 , (T P) V
      not: கூர்ந்து_ஆராய்ந்துவிட்டு > கூர்ந்து_ஆராய் / கூர்ந்து_ஆராய்ந்தால் / கூர்ந்து_ஆராய்ந்ததை @linking-verb-form(-விட்டு)
    act-after-act.2:
      say: P2 கனடாவில்=canada+in | V2 வளர்ந்த=grow-up+ATTRIBUTIVE@relative-by-verb-form(வளர்ந்த) | E எனக்கு/எனக்குப்=i+DATIVE , | S நீண்ட=long , கடுமையான=heavy-intense:கடுமையான>cold குளிர்காலங்கள்=winter+PLURAL | C பழக்கமானவை=accustomed .
      clauses: 2=in-E
      also:
        - நீண்ட, கடுமையான குளிர்காலங்கள் கனடாவில் வளர்ந்த எனக்குப் பழக்கமானவை.
        - கனடாவில் வளர்ந்த எனக்கு, கடுமையான, நீண்ட குளிர்காலங்கள் பழக்கமானவை.
      not: வளர்ந்த > வளர் / வளர / வளர்ந்தால் @relative-by-verb-form(வளர்ந்த)
    act-after-act.3:
      say: O2 சமையலறையைப்=kitchen | V2 புதுப்பித்த=renovate | L2 பின்=after:பின்@after-with(பின்) , | M புதிய=new மரச்சாமான்களுக்கு/மரச்சாமான்களுக்குப்=furniture+for:-க்கு | E எங்களிடம்=we+LOCATIVE | S பணம்=money | V மிஞ்சவில்லை=remain:மிஞ்சு+not .
      also:
        - சமையலறையைப் புதுப்பித்த பின், எங்களிடம் புதிய மரச்சாமான்களுக்குப் பணம் மிஞ்சவில்லை.
        - சமையலறையைப் புதுப்பித்த பின், புதிய மரச்சாமான்களுக்குப் பணம் எங்களிடம் மிஞ்சவில்லை.
        - சமையலறையைப் புதுப்பித்த பின், புதிய மரச்சாமான்களுக்குப் பணம் மிஞ்சவில்லை.
    act-after-act.4:
      say: O2 போதுமான=enough மாதிரிகளைச்=specimen+PLURAL | V2 சேகரித்துவிட்டு=collect+CONVERB@linking-verb-form(-விட்டு) , | S ஆராய்ச்சியாளர்கள்=researcher+PLURAL | P ஆய்வகத்துக்குத்=laboratory+to | V திரும்பினார்கள்=return .
      also: S O2 V2 , P V
      not: சேகரித்துவிட்டு > சேகரி / சேகரித்தால் / சேகரித்ததை @linking-verb-form(-விட்டு)
    act-after-act.5:
      say: T2 ஒருமுறை=once | V2 ஏமாற்றப்பட்ட=cheat-swindle+PASSIVE+ATTRIBUTIVE@relative-by-verb-form(-அ) | S டாம்=tom , | T இப்போது=now | M வழக்கத்துக்கு_மாறாக=unusually மலிவான=cheap சலுகைகளைப்=offer-noun+PLURAL பற்றி=about | C எச்சரிக்கையாக=wary | V இருக்கிறான்=be .
      clauses: 2=in-S
      also:
        - T2 V2 S , M T C V
        - T , T2 V2 S M C V
    accompanying-circumstance.1:
      say: S லியோ=leo | P2 ஒரு=one கையில்=hand+in | O2 டிக்கெட்டை=ticket | V2 இறுகப்_பிடித்தபடி=clutch+CONVERB@accompanying-with(-படி) | P நடைமேடையில்=platform+on | V ஓடினான்=run .
      also: (S (P2 O2)-V2 P) V
      not: இறுகப்_பிடித்தபடி > இறுகப்_பிடித்துபடி / இறுகப்_பிடிக்கபடி / இறுகப்_பிடிபடி @verb-form-before(-படி,ATTRIBUTIVE)
    accompanying-circumstance.2:
      say: M2 குளிரில்=cold-noun+in | S2 விரல்கள்=finger+PLURAL | V2 மரத்துப்போக=numb+INFINITIVE@accompanying-with(-அ) , | S [ நாங்கள்=we ] | M கடைசிப்=last பேருந்துக்காகக்=bus+for | V காத்திருந்தோம்=wait .
      also: (M2 S2) V2 , S M V / S , (M2 S2) V2 , M V
    accompanying-circumstance.3:
      say: S வயதான=elderly நண்பர்கள்=friend+PLURAL இருவரும்=two:இருவர் | O2 [ தங்கள்=their:தங்கள் ] இளமையை=youth | V2 நினைவுகூர்ந்தபடி=reminisce+CONVERB@accompanying-with(-படி) | P தோட்டத்தில்=garden+in | V உட்கார்ந்திருந்தார்கள்=sit .
      also: (S O2-V2 P) V
      not: நினைவுகூர்ந்தபடி > நினைவுகூர்ந்துபடி / நினைவுகூரபடி / நினைவுகூர்படி @verb-form-before(-படி,ATTRIBUTIVE)
    accompanying-circumstance.4:
      say: P2 [ என்=my ] ஜன்னலுக்கு=window வெளியே=outside-of | S2 கார்கள்=car+PLURAL | V2 ஹாரன்_அடிக்கும்போது=honk+while@accompanying-with(-போது) | E [ என்னால்=i+by ] | M வேலையில்=work-noun+in | V கவனம்_செலுத்த=concentrate முடியவில்லை=can+not .
      also: (P2 S2) V2 (E M) V / E (P2 S2) V2 M V
    accompanying-circumstance.5:
      say: S பயணிகள்=passenger+PLURAL | M2 நீண்ட=long தாமதத்தைப்=delay பற்றி=about | V2 முணுமுணுத்துக்கொண்டே=grumble+CONVERB@accompanying-with(-கொண்டே) | P புழுக்கமான=stuffy ரயிலிலிருந்து=train+from | V இறங்கினார்கள்=descend>leave .
      also: (S M2-V2 P) V
      not: முணுமுணுத்துக்கொண்டே > முணுமுணுக்கக்கொண்டே / முணுமுணுக்கொண்டே / முணுமுணுத்தகொண்டே @verb-form-before(-கொண்டே,CONVERB)
    story.1:
      say: T2 இரவில்=night+at | O2 உணவகத்தை=restaurant | V2 மூடிய=close | E டாமுக்கு=tom+DATIVE , | P3 பெட்டிகளுக்கு=box+PLURAL இடையே=among | S3 ஏதோ=something | V3 சலசலப்பது=rustle+VERBAL_NOUN | V கேட்டது=hear .
      clauses: 2=in-E 3=S
    story.2:
      say: S2 இதயம்=heart | V2 படபடக்க=pound-beat+INFINITIVE , | M கையில்=hand+in வாணலியுடன்=frying-pan+with , | S அவன்=he | P சத்தத்தை=noise நோக்கிப்=toward | V பதுங்கிச்_சென்றான்=creep .
    story.3:
      say: M திருடனுக்குப்=thief பதிலாக=instead-of , | O2 ரொட்டித்=bread துண்டைக்=piece | V2 கொறித்துக்கொண்டிருந்த=gnaw | O ஒரு=INDEFINITE தெருப்=street>stray பூனைக்குட்டியைக்=kitten | V கண்டான்=see:காண்+he>find+he .
      clauses: 2=in-O
    story.4:
      say: O2 டாமின்=tom+of மிகச்=most சிறந்த=good:சிறந்த மீனைச்=fish | V2 சாப்பிட்டுவிட்டு=eat+CONVERB , | S அந்தக்=that குட்டி=small:குட்டி விருந்தாளி=guest:விருந்தாளி | P அவனுடைய=his தொப்பியில்=hat+in | V தூங்கிவிட்டது=fall-asleep .
    story.5:
      say: S அந்தச்=that சின்னஞ்சிறு=tiny உணவு_ரசிகர்=gourmet | T இப்போது=now | Tb தினமும்=every:தினமும் மாலையில்=evening+in | P அங்கே=there | V உணவருந்துகிறார்=dine ; | O2 பில்லைச்=bill | V2 செலுத்தியதே=pay இல்லை=not>never .
      clauses: 2=main
  questions:
    - சத்தம் எழுப்பியது எது? | பூனைக்குட்டி. | திருடன். | முள்ளெலி.
    - விருந்தாளி எங்கே தூங்கியது? | டாமின் தொப்பியில். | ஒரு பெட்டியில். | வாணலியில்.

reports:
  title: அறிக்கைகள்
  patterns:
    naming-an-action:
      name: செயலைப் பெயராகச் சொல்லுதல்
      shape: O V+அது O V
      notes: action-as-noun-with(-அது) action-as-noun-with(-ப்பு)
      forms:
        - பரிசோதி → பரிசோதிப்பது
        - இடிக்கப்படு → இடிக்கப்பட்டது
        - புனரமை → புனரமைப்பு
    formal-links:
      name: கருத்துகளை முறையான நடையில் இணைத்தல்
      shape:
        - M காரணமாக S V
        - M தொடர்பாக S V
        - M+இன்படி S V
      notes: formal-link-with(காரணமாக) formal-link-with(தொடர்பாக) postposition-takes-case(பொறுத்தவரை,ACCUSATIVE)
  sentences:
    naming-an-action.1:
      say: M பழைய=old பாலத்தின்=bridge+of புனரமைப்புக்குக்=restoration+for:-க்கு@action-as-noun-with(-ப்பு) | S குறைந்தது=at-least இரண்டு=two ஆண்டுகள்=year+PLURAL | V ஆகும்=take-time .
      not: புனரமைப்புக்குக் > புனரமைப்பைக் / புனரமைப்பின் / புனரமைப்பிடம் @verb-takes-case(ஆகும்,DATIVE)
    naming-an-action.2:
      say: S நாடக_அரங்கம்=theater இடிக்கப்பட்டது=demolish+PASSIVE+VERBAL_NOUN>demolition@action-as-noun-with(-அது) | P உள்ளூர்க்=local குடியிருப்பாளர்களிடையே=resident+among | O புகார்=complaint அலையைக்=wave | V கிளப்பியது=provoke .
      also: P S O V
    naming-an-action.3:
      say: S உபகரணங்களைத்=equipment தவறாமல்=regular:தவறாத பரிசோதிப்பது=inspection+VERBAL_NOUN@action-as-noun-with(-அது) | O விபத்துக்கான=accident+for வாய்ப்பைக்=likelihood | M கணிசமாகக்=substantially | V குறைக்கிறது=reduce .
      not: பரிசோதிப்பது > பரிசோதி / பரிசோதிக்கும் / பரிசோதிப்பதை @action-as-noun-with(பரிசோதிப்பது)
    naming-an-action.4:
      say: S பல்கலைக்கழகத்துடனான=university+with எங்கள்=our கூட்டுப்பணி=collaboration | R [ ஒரு=INDEFINITE ] புதிய=new இனத்தின்=species+of கண்டுபிடிப்புக்கு=discovery+to@action-as-noun-with(-ப்பு) | V வழிவகுத்தது=lead-to .
      also: R , S V
      not: கண்டுபிடிப்புக்கு > கண்டுபிடிப்பை / கண்டுபிடிப்பின் / கண்டுபிடிப்பால் @verb-takes-case(வழிவகு,DATIVE)
    naming-an-action.5:
      say: S பயணிகள்_படகுச்=ferry சேவை=service-transport நிறுத்தம்=suspension@action-as-noun-with(-அம்) | O பல=several>a-few கிராமங்களை/கிராமங்களைத்=village+PLURAL | M முற்றிலும்=completely | V தனிமைப்படுத்தியுள்ளது=isolated:தனிமைப்பட்ட+CAUSATIVE>isolated+leave-in-state .
      also:
        - O , S M V
        - பயணிகள் படகுச் சேவை நிறுத்தம் முற்றிலும் பல கிராமங்களைத் தனிமைப்படுத்தியுள்ளது.
    formal-links.1:
      say: M கட்டமைப்புச்=structural சேதத்தைக்=damage கருத்தில்_கொண்டு=in-view-of@formal-link-with(கருத்தில்_கொண்டு) , | S நூலகம்=library | T காலவரையின்றி=indefinitely | V மூடப்பட்டிருக்கும்=closed+be>closed+remain .
      also: (M S T) V
      not: சேதத்தைக் > சேதத்துக்குக் / சேதத்தின் / சேதத்தால் @postposition-takes-case(கருத்தில்_கொண்டு,ACCUSATIVE)
    formal-links.2:
      say: S2 நீங்கள்=you:நீங்கள் | T2 கடந்த=last-previous வாரம்=week | V2 அனுப்பிய=send | M விலைப்பட்டியல்=invoice தொடர்பாக=with-regard-to@formal-link-with(தொடர்பாக) | S [ நான்=i ] | V எழுதுகிறேன்=write .
      clauses: 2=in-M
      also: ((S2 T2)-V2-M S) V
    formal-links.3:
      say: M தொழில்நுட்பக்=technical கோளாறு=malfunction காரணமாக=owing-to@formal-link-with(காரணமாக) , | S [ நாங்கள்=we ] | O உங்கள்=your:உங்கள் சந்திப்பைத்=appointment | V தள்ளிவைக்க=postpone வேண்டியதாயிற்று=must+PAST .
      also: S M O V
      not: காரணமாக > காரணமான / காரணத்தை / ஏனென்றால் @formal-link-with(காரணமாக)
    formal-links.4:
      say: M புதிய=new விதிகளின்படி=rule+PLURAL+in-accordance-with@formal-link-with(-இன்படி) , | S எல்லா=all விண்ணப்பதாரர்களும்=applicant+PLURAL | O ஒரே=same:ஒரே அளவுகோல்களைப்=criterion+PLURAL | V பூர்த்திசெய்ய=meet-satisfy வேண்டும்=must .
      also: S (M O) V
    formal-links.5:
      say: M செலவைப்=cost-noun பொறுத்தவரை=in-terms-of@formal-link-with(பொறுத்தவரை) , | S இரண்டு=two தெரிவுகளுக்கும்=option+PLURAL இடையிலான=between வித்தியாசம்=difference | C மிகச்_சொற்பம்=negligible .
      also: S , M , C
      not: செலவைப் > செலவுக்குப் / செலவின் / செலவால் @postposition-takes-case(பொறுத்தவரை,ACCUSATIVE)
    story.1:
      say: S2 காட்டுத்=wild தாவரங்களை=vegetation அகற்றுவது=removal | R2 ஊரின்=town+of தேனீக்களுக்குத்=bee+to | C2 தீங்கானது=detrimental | L2 என்று=that-clause | S நீனாவின்=nina+of அறிக்கை=report | V காட்டியது=show .
      clauses: 2=O
    story.2:
      say: M இந்த=this முடிவுகளைக்=result கருத்தில்_கொண்டு=in-view-of , | S3 காட்டுப்பூக்கள்=wildflower | V3 செழிக்கக்கூடிய=flourish+can:-கூடிய | O2 ஒரு=INDEFINITE புல்வெளியை=meadow | V2 உருவாக்கப்=create+INFINITIVE | V பரிந்துரைக்கிறேன்=recommend+i .
      clauses: 2=O 3=in-O2
    story.3:
      say: M நிதி=financial நெருக்கடி=constraint காரணமாக=owing-to , | R அதிகத்=most:அதிக தேனீக்கள்=bee உள்ள=with:உள்ள தோட்டத்துக்கு=garden+to | O ஒரு=INDEFINITE பரிசை=prize மட்டுமே=only | E நகராட்சியால்=town:நகராட்சி+by | V வழங்க=offer முடிந்தது=can .
    story.4:
      say: T நாற்பது=forty தோட்டங்களின்=garden+of முறையான=methodical பரிசோதனைக்குப்=inspection பிறகு=after , | S நடுவர்கள்=judge-contest | O தங்கள்=their:தங்கள் முடிவை=decision | V அறிவித்தார்கள்=announce .
    story.5:
      say: T2 ஏப்ரல்=april முதல்=since | O2 புல்லை=grass | V2 வெட்ட=cut மறந்துபோயிருந்த=forget | S உமர்தான்=omar+EMPHASIS | C வெற்றியாளர்=winner .
      clauses: 2=in-S
  questions:
    - நகராட்சி ஏன் புல்வெளியை உருவாக்கவில்லை? | பணம் இல்லை. | நிலம் இல்லை. | அறிக்கையை நம்பவில்லை.
    - உமர் ஏன் வென்றான்? | புல்லை வெட்டவில்லை. | ரோஜாச் செடிகளை நட்டிருந்தான். | தேனீக்களை வாங்கியிருந்தான்.

careful-claims:
  title: அளந்து பேசுதல்
  patterns:
    tendencies-and-appearances:
      name: போக்குகளையும் தோற்றங்களையும் விவரித்தல்
      shape:
        - S V+அது உண்டு
        - S V+அதாகத் தோன்றுகிறது
      notes: tendency-with(-அது_உண்டு) seeming-with(-அதாகத்_தோன்றுகிறது)
    partial-denial:
      name: கருத்தின் ஒரு பகுதியை மட்டும் மறுத்தல்
      shape:
        - S V என்று அவசியமில்லை
        - S C என்பதல்ல
      notes: partial-denial-with(என்று_அவசியமில்லை) partial-denial-with(என்பதல்ல)
  sentences:
    tendencies-and-appearances.1:
      say: S உட்கார்ந்தே=sit>sedentary வேலை_செய்பவர்கள்=work+NOMINALIZER>job+people | M முதுகுவலியாலும்=back-body+pain+and | Mb சோர்வாலும்=fatigue+and | V அவதிப்படுவது=suffer+VERBAL_NOUN உண்டு=exist:உண்டு>tend@tendency-with(-அது_உண்டு) .
      also: (S (M Mb)) V
      not: அவதிப்படுவது > அவதிப்பட / அவதிப்படும் / அவதிப்பட்டு @verb-form-before(உண்டு,VERBAL_NOUN)
    tendencies-and-appearances.2:
      say: S2 புதிய=new மருந்து=medicine | O3 தீவிரமான=serious பக்கவிளைவுகளை=side-effect+PLURAL | V3 ஏற்படுத்தாமல்=cause+without:-ஆமல் | O2 வலியைத்=pain | V2 தணிப்பதாகத்=alleviate+that-clause:-அதாக | V தோன்றுகிறது=seem@seeming-with(-அதாகத்_தோன்றுகிறது) .
      clauses: 2=C 3=under-2
      also: O3 V3 S2 O2 V2 V
      not: தணிப்பதாகத் > தணிக்கும் / தணிப்பதைத் / தணி @seeming-with(-அதாகத்_தோன்றுகிறது)
    tendencies-and-appearances.3:
      say: M2 வேகமாக=quickly | V2 முடிவெடுக்க=decide வேண்டியிருக்கும்போது=must+when-link | S நான்=i | O [ என்=my ] உள்ளுணர்வை=intuition | V நம்புவது=trust+VERBAL_NOUN வழக்கம்=HABITUAL>tend@tendency-with(வழக்கம்) .
      also: S M2 V2 O V / M2 V2 O S V
      not: நம்புவது > நம்பு / நம்பி / நம்ப @verb-form-before(வழக்கம்,VERBAL_NOUN)
    tendencies-and-appearances.4:
      say: S2 இந்த=this ஓவியம்=painting | P3 வயல்களிலிருந்து=field+from | V3 திரும்பும்=return | O2 [ ஒரு=INDEFINITE ] விவசாயக்=peasant குடும்பத்தைச்/குடும்பத்தை=family | V2 சித்திரிப்பதாகத்=portray+that-clause:-அதாக | V தோன்றுகிறது=seem@seeming-with(-அதாகத்_தோன்றுகிறது) .
      clauses: 2=C 3=in-O2
      also: வயல்களிலிருந்து திரும்பும் ஒரு விவசாயக் குடும்பத்தை இந்த ஓவியம் சித்திரிப்பதாகத் தோன்றுகிறது.
    tendencies-and-appearances.5:
      say: S2 பாடங்கள்=lesson+PLURAL | C2 நீளமாகவும்=long:நீளமான+and | C2b ஒரே_மாதிரியாகவும்=monotonous+and | V2 இருக்கும்போது=be+when-link , | S3 மாணவர்கள்=student+PLURAL | V3 பகற்கனவு_காணும்=daydream | S வாய்ப்பு=likelihood>likely@tendency-with(வாய்ப்பு_அதிகம்) | C அதிகம்=more .
      clauses: 3=in-S
      also: (S2-(C2 C2b)-V2 S3) V3 S C
    partial-denial.1:
      say: S2 விலையுயர்ந்த=expensive பொருட்கள்=material+PLURAL | M2 மலிவானவற்றை=cheap விட=than | V2 நீடித்து_உழைக்கும்=durable | L2 என்று=that-clause | V அவசியமில்லை=necessarily+not@partial-denial-with(என்று_அவசியமில்லை) .
      clauses: 2=S
      also: M2 S2 V2 L2 V
      not: என்று > என்றால் / அந்த / என்பதை @partial-denial-with(என்று_அவசியமில்லை)
    partial-denial.2:
      say: S நான்=i | C அவநம்பிக்கை=cynical கொண்டவள்=have:கொள்+NOMINALIZER | X என்பதல்ல=that-clause+not@partial-denial-with(என்பதல்ல) ; | E2 [ எனக்கு/எனக்குத்=i+DATIVE ] | S2 நம்பகமான=credible ஆதாரம்=evidence | V2 தேவை=need , | X2@particle-last(அவ்வளவுதான்) [ அவ்வளவுதான்=simply:அவ்வளவுதான் ] .
      clauses: 2=main
      also: நான் அவநம்பிக்கை கொண்டவள் என்பதல்ல; நம்பகமான ஆதாரம் எனக்குத் தேவை, அவ்வளவுதான்.
    partial-denial.3:
      say: S2 [ ஒரு=INDEFINITE ] நிறுவனம்=company | M2 சட்டப்படி=legally | V2 செய்யக்கூடிய=do+can:-கூடிய | S எல்லாமே=everything+EMPHASIS@partial-denial-with(எல்லாமே_…_அல்ல) | C நியாயமானவை=ethical | X அல்ல=not:அல்ல .
      clauses: 2=in-S
      also: M2 S2 V2 S C X
      not: நியாயமானவை > நியாயமான / நியாயமானவர் / நியாயத்தின் @form-of-word(நியாயமான,நியாயமானவை)
    partial-denial.4:
      say: S2 நன்மைகள்=advantage+PLURAL | O2 குறைபாடுகளை=drawback+PLURAL | V2 மிஞ்சுகின்றன=outweigh | L2 என்று=that-clause | S நாங்கள்=we | M முழுமையாக=entirely@partial-denial-with(முழுமையாக_…_இல்லை) | V நம்பவில்லை=believe+not>convinced+not .
      clauses: 2=O
      also: ((S2 O2)-V2-L2 S) M V / (S2 O2) V2 L2 M S V
    partial-denial.5:
      say: S அதிகம்=most:அதிகம் விஷயம்_தெரிந்த=knowledgeable நிபுணர்கள்=expert+PLURAL | T எல்லா=all நேரங்களிலும்=time>always@partial-denial-with(எல்லா_…_இல்லை) | C சிறந்த=good:சிறந்த ஆசிரியர்களாக=teacher+PLURAL | V இருப்பதில்லை=be+not .
      also: T S C V / S C T V
      not: ஆசிரியர்களாக > ஆசிரியர்களை / ஆசிரியர்களான / ஆசிரியர்களின் @complement-case(ADVERBIAL)
    story.1:
      say: S லியோ=leo | M பதற்றத்துடன்=apprehensive , | Mb தன்=his:தன் நாவலின்=novel+of முதல்=first அத்தியாயத்தைப்=chapter பற்றி=about | R சாராவிடம்=sara | O வெளிப்படையான=candid கருத்தைக்=opinion | V கேட்டான்=ask-request .
    story.2:
      say: S அத்தியாயம்=chapter | C மோசம்=bad | X என்பதல்ல=that-clause+not , | L2 ஆனால்=but | S2 உன்=your கதாநாயகி=heroine | T2 அடிக்கடி=often>tend | M2 பயங்கரமாகக்=terribly | V2 கிண்டல்=sarcastic செய்கிறாள்=do .
      clauses: 2=main
    story.3:
      say: S2 அது=that:அது | C2 குறையாக=flaw | V2 இருக்க=be வேண்டும்=must | L2 என்று=that-clause | V அவசியமில்லை=necessarily+not ; | S3 அவள்=she | T3 தினமும்=every+day:தினம் | O3 உயிர்களையும்=life:உயிர்+also | V3 காப்பாற்றுகிறாளே=save+EMPHASIS .
      clauses: 2=S 3=main
    story.4:
      say: S சாரா=sara | V2 தொடர்ந்து=continue படித்து=read+CONVERB , | E3 கதாநாயகிக்கு=heroine+DATIVE | S3 கிட்டார்=guitar வைத்திருக்கும்=have>with ஒரு=INDEFINITE மறதிக்காரக்=forgetful கணவர்=husband | V3 இருப்பதைக்=exist+VERBAL_NOUN>have | V கண்டுபிடித்தாள்=discover .
      clauses: 3=O
    story.5:
      say: X யோசித்துப்_பார்த்தால்=on-reflection , | S அவள்=she | C அளவற்ற=immense பொறுமையுள்ள=patience+with:உள்ள , மிகவும்=very கூர்மதியுள்ள=perceptive பெண்ணாகத்=woman | V தோன்றுகிறாள்=seem .
  questions:
    - சாரா முதலில் எதை விமர்சிக்கிறாள்? | கதாநாயகியின் கிண்டலை. | கதையின் மெதுவான போக்கை. | நீண்ட வருணனைகளை.
    - சாரா ஏன் மனம் மாறுகிறாள்? | கதாநாயகி தானே என்று புரிந்துகொள்கிறாள். | லியோ அத்தியாயத்தை மாற்றி எழுதுகிறான். | உமர் புத்தகத்தைப் பாராட்டுகிறான்.

negotiating:
  title: பேச்சுவார்த்தை
  patterns:
    setting-terms:
      name: உடன்பாட்டின் நிபந்தனைகளை வகுத்தல்
      shape:
        - S V+அ வேண்டும் என்ற நிபந்தனையுடன் S V
        - S V+உம் பட்சத்தில் S V
      notes: provided-with(என்ற_நிபந்தனையுடன்) provided-with(பட்சத்தில்)
    taking-precautions:
      name: முன்னெச்சரிக்கையாக இருத்தல்
      shape:
        - S V+க்கூடும் என்பதால் S V
        - S V ; இல்லையென்றால் S V
      notes: in-case-with(-கூடும்_என்பதால்) otherwise-with(இல்லையென்றால்)
  sentences:
    setting-terms.1:
      say: S2 நீங்கள்=you:நீங்கள் | O2 குழாய்களைப்=plumbing | V2 பழுதுபார்க்க=repair வேண்டும்=must | L2@linker-last என்ற=that-clause நிபந்தனையுடன்=on-condition-that@provided-with(என்ற_நிபந்தனையுடன்) | S [ நாங்கள்=we ] | P ஒப்பந்தத்தில்=contract+in | V கையெழுத்திடுவோம்=sign .
      also: S2 O2 V2 L2 P S V / S , S2 O2 V2 L2 P V
      not: என்ற > என்றால் / என்பதை / என்றது @modifier-linker(என்ற)
    setting-terms.2:
      say: S2 நீ=you | R2 மேலாளரிடம்=manager | T2 முன்கூட்டியே=beforehand | V2 சொல்லும்=tell | L2 பட்சத்தில்=provided-that@provided-with(பட்சத்தில்) , | S [ நான்=i ] | M உன்னுடன்=you+with | O ஷிஃப்டை=shift | V மாற்றிக்கொள்கிறேன்=swap .
      also: (S2 R2 T2) V2 L2 , (S M O) V
      not: சொல்லும் > சொல்ல / சொல் / சொல்லி @verb-form-before(பட்சத்தில்,ATTRIBUTIVE)
    setting-terms.3:
      say: O2 பாதுகாப்பு=safety விதிகளைப்=rule+PLURAL | V2 பின்பற்ற=comply வேண்டும்=must | L2@linker-last என்ற=that-clause நிபந்தனையுடன்=on-condition-that@provided-with(என்ற_நிபந்தனையுடன்) | S பார்வையாளர்கள்=visitor+PLURAL | P ஆய்வகத்துக்குள்=laboratory+into | V நுழையலாம்=enter+may-allowed .
      also: (O2-V2-L2 S P) V
    setting-terms.4:
      say: C2 நூலகமாக=library | V2 மாற்ற=change>become வேண்டும்=must | L2@linker-last என்ற=that-clause நிபந்தனையுடன்=on-condition-that@provided-with(என்ற_நிபந்தனையுடன்) | S [ அவர்=she:அவர் ] | O [ தன்=her:தன் ] வீட்டை=house | R ஊருக்கு=town+to | V எழுதிவைத்தார்=bequeath .
      also: (C2-V2-L2 S O) R V / (C2-V2-L2 S) R , O V
    setting-terms.5:
      say: S2 அனுபவமுள்ள=experienced பொறியாளர்=engineer | V2 மேற்பார்வையிடும்=oversee | L2 பட்சத்தில்=provided-that@provided-with(பட்சத்தில்) , | S வங்கி=bank | R திட்டத்துக்கு=project+to | V நிதியளிக்கும்=finance-verb .
      also: (S2-V2-L2 S R) V
      not: மேற்பார்வையிடும் > மேற்பார்வையிடு / மேற்பார்வையிட / மேற்பார்வையிட்டு @verb-form-before(பட்சத்தில்,ATTRIBUTIVE)
    taking-precautions.1:
      say: X2 [ ஒருவேளை=in-case ] | S2 ஒப்பந்ததாரர்=contractor | V2 மனம்_மாறக்கூடும்=change-mind+may:-கூடும் | L2 என்பதால்=because:என்பதால்>in-case@in-case-with(-கூடும்_என்பதால்) , | O ஒப்பந்தத்தின்=agreement+of பிரதியை=copy | V வைத்துக்கொள்ளுங்கள்=keep+IMPERATIVE .
      also: S2 X2 V2 L2 , O V
      not: என்பதால் > என்பதை / என்ற / ஏனென்றால் @in-case-with(-கூடும்_என்பதால்)
    taking-precautions.2:
      say: S [ நாம்=we:நாம் ] | T இன்றே=today+EMPHASIS | O முன்பதிவை=booking | V உறுதிசெய்ய=confirm வேண்டும்=must ; | L2 இல்லையென்றால்=otherwise@otherwise-with(இல்லையென்றால்) | O2 முன்பணத்தை=deposit | V2 இழந்துவிடுவோம்=forfeit+we .
      clauses: 2=main
      also: (S T O) V ; L2 O2 V2 / (T O) V ; L2 S O2 V2
      not: இல்லையென்றால் > இல்லையென்று / இல்லாத / இல்லாததால் @otherwise-with(இல்லையென்றால்)
    taking-precautions.3:
      say: S2 வாடிக்கையாளர்கள்=client+PLURAL | O2 நிறங்களை=color+PLURAL | V2 ஒப்பிட=compare விரும்பக்கூடும்=want:விரும்பு+may:-கூடும் | L2 என்பதால்=because:என்பதால்>in-case@in-case-with(-கூடும்_என்பதால்) , | S [ நான்=i ] | O சில=a-few மாதிரிகளைக்=sample+PLURAL | V கொண்டுவந்திருக்கிறேன்=bring .
      also: ((S2 O2)-V2-L2 S) O V
    taking-precautions.4:
      say: P இந்தச்=this சந்தையில்=market+at | S [ நீ=you ] | V பேரம்_பேச=haggle வேண்டும்=must ; | L2 இல்லையென்றால்=otherwise@otherwise-with(இல்லையென்றால்) | O2 இருமடங்கு=twice:இருமடங்கு [ விலை=price ] | V2 கொடுப்பாய்=give+you>pay+you .
      clauses: 2=main
      also: S P V ; L2 O2 V2 / P V ; L2 S O2 V2
      not: இல்லையென்றால் > இல்லையென்று / இல்லாத / இல்லாததால் @otherwise-with(இல்லையென்றால்)
    taking-precautions.5:
      say: X [ தயவுசெய்து=please ] | O உங்கள்=your:உங்கள் தேவைகளைத்=requirement+PLURAL | M தெளிவாக=clearly | V வரையறுங்கள்=formulate+IMPERATIVE ; | L2 இல்லையென்றால்=otherwise@otherwise-with(இல்லையென்றால்) | T2 தொடக்கத்திலிருந்தே=outset+from | S2 தவறான_புரிதல்கள்=misunderstanding+PLURAL | V2 ஏற்படும்=arise:ஏற்படு>exist .
      clauses: 2=main
      also: (X O) M V ; L2 (T2 S2) V2
    story.1:
      say: S மியா=mia | O திரு._சில்வாவின்=mr-silva+of காலியான=empty பட்டறையை=workshop | V வாடகைக்கு_எடுக்க=rent-verb விரும்பினாள்=want:விரும்பு , | L2 ஆனால்=but | S3 வாடகை=rent-noun>price | V3 கட்டுப்படியாகாதோ=prohibitive | L3 என்று=QUOTATIVE | V2 பயந்தாள்=fear-verb .
      clauses: 2=main 3=O2
    story.2:
      say: M2 அவருடன்=he:அவர்+with | V2 பேரம்_பேச=haggle வேண்டியிருக்கலாம்=must+may | L2 என்பதால்=because:என்பதால்>in-case , | S அவள்=she | O ஒரு=INDEFINITE விரிவான=elaborate உரையைத்=speech | V தயாரித்தாள்=prepare .
    story.3:
      say: T2 ஞாயிற்றுக்கிழமைகளில்=sunday+PLURAL | M2 என்னுடன்=i+with | O2 தேநீர்=tea | V2 குடிக்க=drink வேண்டும்=must | L2@linker-last என்ற=that-clause நிபந்தனையுடன்=on-condition-that , | S நீங்கள்=you:நீங்கள் | O அதை=it | M இலவசமாகப்=for-free | V பயன்படுத்தலாம்=use+may-allowed .
    story.4:
      say: S நீங்கள்=you:நீங்கள் | O என்னை=i | Ob கேக்=cake | V கொண்டுவர=bring | Vb விட=let வேண்டும்=must ; | L2 இல்லையென்றால்=otherwise | O2 உங்கள்=your:உங்கள் சலுகையை=offer-noun | E2 என்னால்=i+by | V2 ஏற்றுக்கொள்ள=accept முடியாது=can+not .
      clauses: 2=main
    story.5:
      say: S அவர்களுடைய=their ஞாயிற்றுக்கிழமைத்=sunday தேநீர்=tea , | S2 மியா=mia | T2 ஒருபோதும்=never | T2b தாமதமாக=late | V2 வராத=come+not>be | C ஒரே=only-adj சந்திப்பாக=appointment | V ஆனது=become .
      clauses: 2=in-C
  questions:
    - பதிலுக்குத் திரு. சில்வா என்ன கேட்கிறார்? | ஞாயிற்றுக்கிழமைகளில் பேச்சுத்துணை. | தோட்டத்தில் உதவி. | கொஞ்சம் வாடகை.
    - மியா எதில் பிடிவாதமாக இருக்கிறாள்? | கேக் கொண்டுவருவதில். | சுவர்களுக்கு வண்ணம் பூசுவதில். | ஒப்பந்தத்தில் கையெழுத்திடுவதில்.

drama:
  title: பரபரப்பு
  patterns:
    instant-succession:
      name: ஒன்றை அடுத்து உடனே இன்னொன்று
      shape:
        - S V+அதுதான் தாமதம் , S V
        - S V+அ மறுகணமே S V
      notes: as-soon-as-with(-அதுதான்_தாமதம்) as-soon-as-with(மறுகணமே)
      forms:
        - திறந்தேன் → திறந்ததுதான் தாமதம்
    not-until-then:
      name: அப்போதுதான் என்று வலியுறுத்துதல்
      shape:
        - S V+அ பிறகுதான் S V
        - S V+போதுதான் S V
      notes: only-after-with(பிறகுதான்) single-out-with(-தான்)
  sentences:
    instant-succession.1:
      say: S2 நாங்கள்=we | P2 தோணியில்=canoe+in | V2 ஏறியதுதான்=climb+VERBAL_NOUN | L2 தாமதம்=delay>no-sooner@as-soon-as-with(-அதுதான்_தாமதம்) , | S [ அது=it ] | V மூழ்கத்=sink-verb தொடங்கியது=begin .
      also: P2 S2 V2 L2 , S V
      not: ஏறியதுதான் > ஏறித்தான் / ஏறத்தான் / ஏறினோம் @fixed-expression(-அதுதான்_தாமதம்)
    instant-succession.2:
      say: S2 புயல்=storm | O2 ஊரை/ஊரைப்=town | V2 அடைந்த=reach | L2 மறுகணமே=next:மறு+moment>no-sooner@as-soon-as-with(மறுகணமே) | S விளக்குகள்=light-lamp+PLURAL | V விட்டுவிட்டு_எரியத்=flicker:விட்டுவிட்டு_எரி தொடங்கின=begin .
      also:
        - S , S2 O2 V2 L2 V
        - ஊரைப் புயல் அடைந்த மறுகணமே விளக்குகள் விட்டுவிட்டு எரியத் தொடங்கின.
      not: அடைந்த > அடைந்து / அடைய / அடைந்தால் @verb-form-before(மறுகணமே,ATTRIBUTIVE)
    instant-succession.3:
      say: S2 [ நான்=i ] | O2 வாயிற்கதவைத்=gate | V2 திறந்ததுதான்=open+VERBAL_NOUN | L2 தாமதம்=delay>hardly@as-soon-as-with(-அதுதான்_தாமதம்) , | S [ ஒரு=INDEFINITE ] மூர்க்கமான=ferocious வாத்து=goose | O என்னைத்=i | V தாக்கியது=attack .
      also: நான் வாயிற்கதவைத் திறந்ததுதான் தாமதம், மூர்க்கமான ஒரு வாத்து என்னைத் தாக்கியது.
      not: திறந்ததுதான் > திறந்துதான் / திறக்கத்தான் / திறந்தால் @fixed-expression(-அதுதான்_தாமதம்)
    instant-succession.4:
      say: S2 அவர்கள்=they | O2 பங்குகளை=share-stock+PLURAL | V2 வாங்கியதுதான்=buy+VERBAL_NOUN | L2 தாமதம்=delay>no-sooner@as-soon-as-with(-அதுதான்_தாமதம்) , | S விலை=price | V சரிந்தது=plummet .
      also: O2 S2 V2 L2 , S V
    instant-succession.5:
      say: S2 டாம்=tom | O2 மீனை=fish | P2 மேசையில்=table+on | V2 வைத்த=put | L2 மறுகணமே=next:மறு+moment>barely@as-soon-as-with(மறுகணமே) | S பூனை=cat | P அதன்=it மேல்=on | V பாய்ந்தது=pounce .
      also: (S2 O2 P2) V2 L2 (S P) V
    not-until-then.1:
      say: V2 பணம்=money செலுத்திய=pay | L2 பிறகுதான்=after+only:-தான்@only-after-with(பிறகுதான்) , | S3 நான்=i | C3@complement-before-verb எவ்வளவு=how-much>how அப்பாவியாக=naive | V3 இருந்தேன்=be | L3 என்று=that-clause | V உணர்ந்தேன்=realize+i .
      clauses: 3=O
      also: S3 C3 V3 L3 V2 L2 V / S3 V2 L2 , C3 V3 L3 V
    not-until-then.2:
      say: S2 மூடுபனி=fog | V2 விலகிய=clear-disperse | L2 பிறகுதான்=after+only:-தான்>not+until@only-after-with(பிறகுதான்) | S [ நாங்கள்=we ] | O கோட்டையின்=castle+of நிழலுருவத்தைப்=silhouette | V பார்த்தோம்=see .
      also: S S2 V2 L2 O V
      not: விலகிய > விலகி / விலக / விலகும் @after-with(விலகிய_பிறகு)
    not-until-then.3:
      say: T நீண்ட=long விசாரணைக்குப்=investigation பிறகுதான்=after+only:-தான்@only-after-with(பிறகுதான்) | S இயக்குநர்=director | O2 லஞ்சம்=bribe | V2 வாங்கியதை=take:வாங்கு+VERBAL_NOUN | V ஒப்புக்கொண்டார்=admit .
      clauses: 2=O
      also: (T S O2-V2) V
      not: விசாரணைக்குப் > விசாரணையைப் / விசாரணையில் / விசாரணையால் @postposition-takes-case(பிறகு,DATIVE)
    not-until-then.4:
      say: S2 மண்=soil | M2 போதுமான=enough அளவு=amount | V2 சூடான=warm:சூடான+become | L2 பிறகுதான்=after+only:-தான்>not+until@only-after-with(பிறகுதான்) | S இந்த=this விதைகள்=seed+PLURAL | V முளைக்கும்=sprout .
      also: ((S2 M2)-V2-L2 S) V
    not-until-then.5:
      say: S [ நீங்கள்=you-plural ] | O2 சிகரத்தை=summit | V2 அடையும்போதுதான்=reach+when-link+only:-தான்@only-after-with(-போதுதான்) | O முழுக்=whole காட்சியையும்=panorama | V பார்ப்பீர்கள்=see .
      also: O2 V2 (S O) V / O2 S V2 O V
      not: அடையும்போதுதான் > அடையும்தான்போது @word-before-word(-போது,-தான்) / அடையபோதுதான் / அடைந்துபோதுதான் @verb-form-before(-போது,ATTRIBUTIVE)
    story.1:
      say: S லியோ=leo | O2 பாலத்தை=bridge | V2 அடைந்த=reach | L2 மறுகணமே=next:மறு+moment>no-sooner , | P ஆற்றில்=river+in | O ஒரு=INDEFINITE சிறிய=small கையைப்=hand | V பார்த்தான்=see .
    story.2:
      say: S அவன்=he | M2 அனிச்சையாகச்=instinctively | P2 சில்லென்ற=icy தண்ணீரில்=water+in | V2 குதித்து=plunge+CONVERB , | M நீரோட்டத்தை=current-water எதிர்த்துக்=against | Mb கடுமையாகப்=fiercely | V போராடினான்=fight .
    story.3:
      say: V2 திரும்ப=back நீந்தி=swim வந்த=come | L2 பிறகுதான்=after+only:-தான் , | S3 தான்=self>he காப்பாற்றியது=rescue+VERBAL_NOUN | C3 ஒரு=INDEFINITE பெரிய=large பொம்மை=doll | L3 என்பதைக்=that-clause | V கவனித்தான்=notice+he .
      clauses: 3=O
    story.4:
      say: S2 சாராவின்=sara+of குட்டி=small:குட்டி மகள்=daughter | M2 கண்ணீருடன்=tear+with | P2 அவனை=he நோக்கி=toward | V2 ஓடிவரும்=run+come | L2 வரை=until , | S நிலைமை=situation | C கேலிக்குரியதாகத்=ludicrous | V தோன்றியது=seem .
    story.5:
      say: S அவள்=she | T நாள்=day முழுவதும்=throughout>all | O அந்தப்=that பொம்மையைத்=doll | V தேடிக்கொண்டிருந்தாள்=search , | L2 அதனால்=so | T2 இப்போது=now | S2 நீதான்=you+EMPHASIS | C2 அவளுடைய=her கதாநாயகன்=hero .
      clauses: 2=main
  questions:
    - லியோ ஆற்றிலிருந்து எதை வெளியே எடுத்தான்? | ஒரு பொம்மையை. | ஒரு குழந்தையை. | ஒரு நாயை.
    - அதனால் மிகவும் மகிழ்ந்தது யார்? | சாராவின் மகள். | டாமின் தங்கை. | மியாவின் மேலதிகாரி.

likeness:
  title: ஒப்புமை
  patterns:
    imagined-likeness:
      name: கற்பனையோடு ஒப்பிடுதல்
      shape: S V+அது போல S V
      notes: as-if-with(போல) verb-form-before(போல,VERBAL_NOUN)
      forms:
        - சொன்னேன் → சொன்னது போல
    drawing-a-parallel:
      name: ஒப்புமை காட்டுதல்
      shape: S V+அது போலவே , S+உம் V
      notes: just-as-with(போலவே) verb-form-before(போலவே,VERBAL_NOUN)
  sentences:
    imagined-likeness.1:
      say: S [ அவர்=he:அவர் ] | R சக_ஊழியர்களிடம்=colleague+PLURAL , | S2 [ அவர்கள்=they ] | C2 தனக்குக்=self>his கீழே=down வேலை_செய்பவர்கள்=work+NOMINALIZER>subordinate | L2 போலப்=as-if@as-if-with(போல) | V பேசுகிறார்=talk .
      also: R S , S2 C2 L2 V
    imagined-likeness.2:
      say: T2 ஆரம்பத்திலிருந்தே=beginning+from | S2 பதில்=answer-noun | V2 தெரிந்திருந்தது=know+VERBAL_NOUN | L2 போல=as-if@as-if-with(போல) | S [ அவள்=she ] | M மிதப்புடன்=smugly | V புன்னகைத்தாள்=smile .
      also: ((T2 S2)-V2-L2 S) M V / (T2 S2) V2 L2 M S V / S M , (T2 S2) V2 L2 , V
      not: தெரிந்திருந்தது > தெரிந்து / தெரிய / தெரிந்திருந்து @verb-form-before(போல,VERBAL_NOUN)
    imagined-likeness.3:
      say: S2 நான்=i | O2 ஏதோ=something | M2 இங்கிதமில்லாமல்=insensitive | V2 சொன்னது=say+VERBAL_NOUN | L2 போல=as-if@as-if-with(போல) | S [ நீ=you ] | M@manner-before-verb ஏன்=why | O என்னைப்=i | V பார்க்கிறாய்=look ?
      also: (S2-(O2 M2)-V2-L2 S M) O V / (O2-S2-M2-V2-L2 S M) O V
      not: சொன்னது > சொல்லி / சொல்ல / சொல் @verb-form-before(போல,VERBAL_NOUN)
    imagined-likeness.4:
      say: P2 சமையலறை=kitchen வழியாக/வழியாகப்=through | S2 [ ஒரு=INDEFINITE ] ரயில்=train | V2 போவது=go+VERBAL_NOUN>pass | L2 போல/போலத்=as-if@as-if-with(போல) , | S பழைய=old சலவை_இயந்திரம்=washing-machine | V தடதடக்கிறது=rumble .
      also:
        - ஒரு ரயில் சமையலறை வழியாகப் போவது போல, பழைய சலவை இயந்திரம் தடதடக்கிறது.
        - பழைய சலவை இயந்திரம், சமையலறை வழியாக ஒரு ரயில் போவது போலத் தடதடக்கிறது.
        - பழைய சலவை இயந்திரம், ஒரு ரயில் சமையலறை வழியாகப் போவது போலத் தடதடக்கிறது.
      not: போவது > போய் / போக / போ @verb-form-before(போல,VERBAL_NOUN)
    imagined-likeness.5:
      say: S2 நம்=our:நம் பூமியின்=planet:பூமி+of வளங்கள்=resource+PLURAL | C2 எல்லையற்றவை=limitless | L2@linker-last [ என்பது=that-clause ] போல=as-if@as-if-with(போல) , | S [ நாம்=we:நாம் ] | O தண்ணீரைப்=water | V பயன்படுத்துகிறோம்=use .
      also: S S2 C2 L2 , O V
    drawing-a-parallel.1:
      say: E2 ஓட்டப்பந்தய_வீரருக்கு=runner+DATIVE | S2 உடல்_வலிமை=stamina | V2 தேவைப்படுவது=need+VERBAL_NOUN | L2 போலவே=just-as@just-as-with(போலவே) , | E எழுத்தாளருக்குப்=writer+DATIVE | S பொறுமை=patience | V தேவை=need .
      not: தேவைப்படுவது > தேவைப்பட / தேவைப்பட்டு / தேவைப்படு @verb-form-before(போலவே,VERBAL_NOUN)
    drawing-a-parallel.2:
      say: S2 [ ஒரு=INDEFINITE ] பாட்டு=song | O2 நினைவுகளைத்=memory-recollection+PLURAL | V2 தூண்டுவது=evoke+VERBAL_NOUN | L2 போலவே=just-as@just-as-with(போலவே) , | S பழக்கமான=familiar வாசனையும்=smell-noun+also | V தூண்டக்கூடும்=evoke+can:-கூடும் .
      also: S2 V2 L2 , S O2 V
    drawing-a-parallel.3:
      say: S2 ஒட்டுண்ணிகள்=parasite+PLURAL | O2 மரத்தைப்=tree | V2 பலவீனப்படுத்துவது=weaken+VERBAL_NOUN | L2 போலவே=just-as@just-as-with(போலவே) , | S வஞ்சகம்=deceit | O நட்பைப்=friendship | V பலவீனப்படுத்துகிறது=weaken .
      also: S , S2 O2 V2 L2 , O V
      not: போலவே > போன்ற / போன்றது / போன்றவை @just-as-with(போலவே)
    drawing-a-parallel.4:
      say: S2 நான்=i | P2 எனக்கு=i>my முன்=before இருந்தவரிடமிருந்து=be+NOMINALIZER+from>predecessor+from | V2 கற்றுக்கொண்டது=learn+VERBAL_NOUN | L2 போலவே=just-as@just-as-with(போலவே) , | S நீங்களும்=you:நீங்கள்+also | P என்னிடமிருந்து=i+from | V கற்றுக்கொள்வீர்கள்=learn .
      also: (S2 P2) V2 L2 , (S P) V
      not: கற்றுக்கொண்டது > கற்றுக்கொண்டு / கற்றுக்கொள்ள / கற்றுக்கொள் @verb-form-before(போலவே,VERBAL_NOUN)
    drawing-a-parallel.5:
      say: S2 செடிகள்=plant+PLURAL | O2 ஒளியை=light | V2 நம்பியிருப்பது=rely+VERBAL_NOUN | L2 போலவே=just-as@just-as-with(போலவே) , | S குழந்தைகள்=child+PLURAL | M ஆறுதலுக்குப்=reassurance+for:-க்கு | O பெற்றோரை=parent | V நம்பியிருக்கிறார்கள்=rely .
      also: S , S2 O2 V2 L2 , M O V
    story.1:
      say: S டாமின்=tom+of புதிய=new பயிற்சியாள்=apprentice , | S2 உலகமே=world+EMPHASIS | V2 முடிந்துவிட்டது=end-verb | L2 போல=as-if , | O தான்=self>her கருக்கிய=burn சாஸை=sauce | V உற்றுப்பார்த்தாள்=stare .
    story.2:
      say: S2 குழந்தை=child | M2 விழுந்து=fall விழுந்து=fall@doubling | V2 நடக்கக்=walk கற்றுக்கொள்வது=learn | L2 போலவே=just-as , | S சமையல்காரரும்=cook-noun+also | M தவறுகளிலிருந்து=mistake+from | V கற்றுக்கொள்கிறார்=learn .
    story.3:
      say: S அவன்=he | O முற்றிலும்=completely கருத்துப்போன=black ஒரு=INDEFINITE வாணலியை=frying-pan , | M2 மதிப்புமிக்க=precious ரத்தினம்=gem போலப்=as-if | V2 பிடித்தபடி=hold+CONVERB | V வெளியே_எடுத்தான்=take-out .
    story.4:
      say: T சமையல்காரனான=cook-noun+become முதல்=first நாளில்=day+on:-இல் | O இதைக்=this:இது | V கருக்கினேன்=burn+i ; | S2 தீயணைப்பு_வீரர்கள்=firefighter | T2 இருமுறை=twice | V2 வர=come வேண்டியதாயிற்று=must+PAST .
      clauses: 2=main
    story.5:
      say: S அவள்=she | V3 சிரித்துவிட்டு=laugh+CONVERB | T மீண்டும்=again | V தொடங்கினாள்=begin ; | T2 இப்போது=now | P2 அடுப்புக்கு=stove மேலே=over | S2 இரண்டு=two கருப்பு=black வாணலிகள்=frying-pan+PLURAL | V2 தொங்குகின்றன=hang .
      clauses: 2=main
  questions:
    - பயிற்சியாள் ஏன் வருத்தமாக இருந்தாள்? | சாஸைக் கருக்கிவிட்டாள். | தட்டை உடைத்துவிட்டாள். | டாம் அவளைத் திட்டினான்.
    - பழைய வாணலியைப் பாழாக்கியது யார்? | டாம். | உமர். | நீனா.

degrees:
  title: அளவுகள்
  patterns:
    even-less-likely:
      name: இன்னும் சாத்தியமற்றதை ஒதுக்குதல்
      shape: O இருக்கட்டும் , O+கூட V
      notes: let-alone-with(இருக்கட்டும்) fixed-pair(இருக்கட்டும்,-கூட)
    correcting-an-impression:
      name: தவறான எண்ணத்தைத் திருத்துதல்
      shape:
        - V+அதற்கு மாறாக , S V
        - C என்பதை விட C
      notes: far-from-with(மாறாக) not-so-much-with(என்பதை_விட)
  sentences:
    even-less-likely.1:
      say: S2 தடபுடலான=elaborate:தடபுடலான இரவு_உணவு=dinner தயாரிப்பது=prepare | V2 இருக்கட்டும்=let-alone@let-alone-with(இருக்கட்டும்) , | E உமருக்கு/உமருக்குக்=omar+DATIVE | S முட்டை=egg வேகவைப்பதே=boil+VERBAL_NOUN+EMPHASIS | C கடினம்=difficult>barely .
      also:
        - E , S2 V2 , S C
        - தடபுடலான இரவு உணவு தயாரிப்பது இருக்கட்டும், முட்டை வேகவைப்பதே உமருக்குக் கடினம்.
      not: இருக்கட்டும் > இருக்கிறது / இருந்தால் / இருந்த @let-alone-with(இருக்கட்டும்)
    even-less-likely.2:
      say: S2 முழுத்=whole திரைக்கதை=screenplay | V2 இருக்கட்டும்=let-alone@let-alone-with(இருக்கட்டும்) , | O3 கதைச்சுருக்கத்தைப்=synopsis | V3 படிக்கக்கூட=read+INFINITIVE+even | E எனக்கு/எனக்குக்=i+DATIVE | S நேரம்=time | V இல்லை=exist+not>have+not .
      also:
        - E S2 V2 , O3 V3 S V
        - S2 V2 , O3 V3 S V ~E
        - முழுத் திரைக்கதை இருக்கட்டும், எனக்குக் கதைச்சுருக்கத்தைப் படிக்கக்கூட நேரம் இல்லை.
      not: இருக்கட்டும் > இருக்க / இருந்த / இரு @let-alone-with(இருக்கட்டும்)
    even-less-likely.3:
      say: S2 கரையோர=waterfront வீடு=house | V2 இருக்கட்டும்=let-alone@let-alone-with(இருக்கட்டும்) , | M புறநகர்=suburban அடுக்குமாடி_வீட்டுக்குக்கூட=apartment+for:-க்கு+even | E நமக்கு/நமக்குப்=we:நாம்+DATIVE | V வசதி=afford இல்லை=not .
      also:
        - E , S2 V2 , M V
        - கரையோர வீடு இருக்கட்டும், நமக்குப் புறநகர் அடுக்குமாடி வீட்டுக்குக்கூட வசதி இல்லை.
    even-less-likely.4:
      say: S2 கற்றுக்குட்டி=amateur | V2 இருக்கட்டும்=let-alone@let-alone-with(இருக்கட்டும்) , | E தொழில்முறை_வல்லுநரால்கூட=professional-noun+by+even | M இவ்வளவு=so-degree:இவ்வளவு>such துல்லியமாக=precision | V வேலை_செய்ய=work முடியாது=can+not .
      also: S2 V2 , M , E V
      not: இருக்கட்டும் > இருக்கிறது / இருந்த / இரு @let-alone-with(இருக்கட்டும்)
    even-less-likely.5:
      say: S2 [ தன்=his:தன் ] மன்னிக்க_முடியாத=inexcusable நடத்தைக்கு=behavior+for:-க்கு மன்னிப்புக்_கேட்பது=apologize | V2 இருக்கட்டும்=let-alone@let-alone-with(இருக்கட்டும்) , | S அவன்=he | T ஒருபோதும்=never | O வருத்தம்கூடக்=remorse+even | V காட்டவில்லை=show+not .
      also: S S2 V2 , T O V / S2 V2 , T S O V
    correcting-an-impression.1:
      say: V2 பகைமை=hostile காட்டுவதற்கு=show>be | L2 மாறாக=far-from@far-from-with(மாறாக) , | S கிராமவாசிகள்=villager+PLURAL | O3 தங்கள்=their:தங்கள் சாப்பாட்டைப்=meal | V3 பகிர்ந்துகொள்ள=share+INFINITIVE | O எங்களை/எங்களைத்=we | V அழைத்தார்கள்=invite .
      also:
        - S V2 L2 , O3 V3 O V / V2 L2 , O3 V3 , S O V
        - பகைமை காட்டுவதற்கு மாறாக, கிராமவாசிகள் எங்களைத் தங்கள் சாப்பாட்டைப் பகிர்ந்துகொள்ள அழைத்தார்கள்.
        - கிராமவாசிகள் பகைமை காட்டுவதற்கு மாறாக, எங்களைத் தங்கள் சாப்பாட்டைப் பகிர்ந்துகொள்ள அழைத்தார்கள்.
      not: காட்டுவதற்கு > காட்டுவதை / காட்டி / காட்டும் @postposition-takes-case(மாறாக,DATIVE)
    correcting-an-impression.2:
      say: S இந்த=this மோதிரத்தின்=ring+of மதிப்பு=value | M பணம்_சார்ந்தது=financial:பணம்_சார்ந்த என்பதை=that-clause விட=than@not-so-much-with(என்பதை_விட) | C உணர்வுபூர்வமானது=sentimental .
      also: M S C
      not: என்பதை > என்று / என்ற / என்பதால் @not-so-much-with(என்பதை_விட)
    correcting-an-impression.3:
      say: O2 நேரத்தை=time | V2 மிச்சப்படுத்துவதற்கு=save-economize | L2 மாறாக=far-from@far-from-with(மாறாக) , | S இந்த=this அதிகாரவர்க்க=bureaucratic நடைமுறைகள்=procedure+PLURAL | O எங்கள்=our வேலையை=work-noun | M வெகுவாகச்=enormously | V சிக்கலாக்குகின்றன=complicate .
      also: S O2 V2 L2 , O M V / O2 V2 L2 , O S M V
    correcting-an-impression.4:
      say: S அவளுடைய=her வெற்றி=success | M அதிர்ஷ்டத்தால்=luck+by என்பதை=that-clause விட=than@not-so-much-with(என்பதை_விட) | Mb அர்ப்பணிப்பான=conscientious உழைப்பால்=work-noun:உழைப்பு+by | V வந்தது=come .
      also: M (S Mb) V
    correcting-an-impression.5:
      say: C2 மேலோட்டமாக=superficial | V2 இருப்பதற்கு=be | L2 மாறாக=far-from@far-from-with(மாறாக) , | S உங்கள்=your:உங்கள் புத்தகம்=book | M அநீதியைப்=injustice பற்றி=about | O ஆழமான=profound கேள்விகளை=question+PLURAL | V எழுப்புகிறது=raise-question .
      also: C2 V2 L2 , (S M O) V / S C2 V2 L2 , M O V
      not: இருப்பதற்கு > இருப்பதை / இருந்து / இருந்த @postposition-takes-case(மாறாக,DATIVE)
    story.1:
      say: T தன்=her:தன் முதல்=first பொதுச்=public சொற்பொழிவுக்கு=lecture முன்=before , | S2 தூங்குவது=sleep | V2 இருக்கட்டும்=let-alone , | E நீனாவால்=nina+by | V இளைப்பாறக்கூட=relax+even முடியவில்லை=can+not .
    story.2:
      say: M பேசுவதை=speak விட=than , | Mb அந்த=that விசித்திரமான=eccentric பேராசிரியரின்=professor+of கேள்விகளை=question நினைத்துத்தான்=think+EMPHASIS>of | S நான்=i | V பயப்படுகிறேன்=afraid .
    story.3:
      say: S பேராசிரியர்=professor | T2 சொற்பொழிவு=lecture முழுவதும்=throughout | V2 முகம்_சுளித்துக்கொண்டிருந்துவிட்டு=frown+CONVERB , | T பிறகு=then | O கையை=hand | V உயர்த்தினார்=raise ; | L3 அதனால்=so | S3 அவள்=she>her | V3 கலக்கமடைந்தாள்=dismay .
      clauses: 3=main
    story.4:
      say: O2 அவளுடைய=her ஆராய்ச்சியை=research | V2 விமர்சிப்பதற்கு=criticize | L2 மாறாக=far-from , | S அவர்=he:அவர் | O3 அதை=it | C3 நுட்பமானது=insightful என்று=QUOTATIVE | V3 பாராட்டி=praise+CONVERB>call-name , | V இணைந்து_பணியாற்ற=collaborate | Vb முன்வந்தார்=offer:முன்வா .
    story.5:
      say: O2 மூக்குக்கண்ணாடியை=glasses | P2 ரயிலில்=train+in | V2 விட்டுவிட்டதால்தான்=leave-behind:விட்டுவிடு+because+only:-தான் | S அவர்=he:அவர் | V முகம்_சுளித்துக்கொண்டிருந்தார்=frown .
  questions:
    - பேராசிரியர் என்ன செய்ய முன்வந்தார்? | நீனாவுடன் பணியாற்ற. | அவளுடைய சொற்பொழிவை வெளியிட. | அவளுடைய தவறுகளைத் திருத்த.
    - பேராசிரியர் ஏன் முகம் சுளித்துக்கொண்டிருந்தார்? | அவரிடம் மூக்குக்கண்ணாடி இல்லை. | அவருக்குச் சரியாகக் கேட்கவில்லை. | அவருக்குத் தலைவலி.
