first-sentences:
  title: முதல் வாக்கியங்கள்
  patterns:
    who-does-what:
      name: யார் என்ன செய்கிறார்
      shape: S O V
      notes: verb-last verb-agrees verb-agrees-gender
      forms:
        - நான் → பேசுகிறேன்
        - நீ → பேசுகிறாய்
        - அவன் → பேசுகிறான்
        - அவள் → பேசுகிறாள்
        - நாம் → பேசுகிறோம்
        - அவர்கள் → பேசுகிறார்கள்
    who-someone-is:
      name: ஒருவர் யார் என்று சொல்லுதல்
      shape: S C
      notes: no-verb-be subject-before-complement inclusive-we(நாம்,நாங்கள்)
  sentences:
    who-does-what.1:
      say: S மியா=mia | O தேநீர்=tea | V குடிக்கிறாள்=drink@verb-agrees-gender .
      also: O S V
      not: குடிக்கிறாள் > குடிக்கிறேன் / குடிக்கிறோம் / குடிக்கிறது @verb-agrees
    who-does-what.2:
      say: S [ நான்=i ] | O ஆங்கிலம்=english | V பேசுகிறேன்=speak@verb-agrees .
      also: O S V
      not: பேசுகிறேன் > பேசுகிறான் / பேசுகிறாய் / பேசுகிறோம் @verb-agrees
    who-does-what.3:
      say: E நமக்கு/நமக்குத்=we:நாம்+DATIVE@experiencer-case(DATIVE) | S [ ஒரு=INDEFINITE ] டாக்சி=taxi | V தேவை=need .
      also: ஒரு டாக்சி நமக்குத் தேவை.
    who-does-what.4:
      say: S உமர்=omar | O ரொட்டி=bread | V வாங்குகிறான்=buy@verb-agrees-gender .
      also: O S V
      not: வாங்குகிறான் > வாங்குகிறேன் / வாங்குகிறோம் / வாங்குகிறது @verb-agrees
    who-does-what.5:
      say: S குழந்தைகள்=child+PLURAL | O ஆப்பிள்=apple | V சாப்பிடுகிறார்கள்=eat@verb-agrees .
      also: O S V
      not: சாப்பிடுகிறார்கள் > சாப்பிடுகிறான் / சாப்பிடுகிறாள் / சாப்பிடுகிறேன் @verb-agrees
    who-someone-is.1:
      say: S சாரா=sara | C [ ஒரு=INDEFINITE ] மருத்துவர்=doctor .
      notes: no-verb-be
      not: ஒரு மருத்துவர் > மருத்துவர் ஒரு @word-before-noun(ஒரு) / ஒரு மருத்துவர் இருக்கிறாள் @no-verb-be / ஒரு மருத்துவரை @form-needed(NOMINATIVE)
    who-someone-is.2:
      say: S நான்=i | C [ ஒரு=INDEFINITE ] மாணவி=student:மாணவி@form-matches-speaker .
      notes: no-verb-be
      not: மாணவி > மாணவன் @form-matches-speaker / மாணவி இருக்கிறேன் @no-verb-be / மாணவியை @form-needed(NOMINATIVE)
    who-someone-is.3:
      say: S அவர்=he:அவர்@honorific-form(அவர்) | C [ ஓர்=INDEFINITE@form-by-next-sound(ஓர்) ] ஆசிரியர்=teacher .
      notes: no-verb-be
      not: அவர் > அவரை / அவரில் / அவரால் @subject-case(NOMINATIVE)
    who-someone-is.4:
      say: S நாம்=we:நாம்@inclusive-we(நாம்,நாங்கள்) | C பக்கத்து_வீட்டுக்காரர்கள்=neighbor+PLURAL@plural-form .
      notes: no-verb-be
      not: நாம் > நாங்கள் @inclusive-we(நாம்,நாங்கள்) / நம்மை / நம்மால் @subject-case(NOMINATIVE)
    who-someone-is.5:
      say: S நீ=you | C [ ஓர்=INDEFINITE@form-by-next-sound(ஓர்) ] ஓவியர்=artist !
      notes: no-verb-be
    story.1:
      say: S டாமும்=tom+and மியாவும்=mia+and | C பக்கத்து_வீட்டுக்காரர்கள்=neighbor .
    story.2:
      say: S டாம்=tom | O மீன்=fish | V சமைக்கிறான்=cook .
    story.3:
      say: S மியா=mia | O ஜன்னலைத்=window@form-by-next-sound(ஜன்னலைத்) | V திறக்கிறாள்=open .
    story.4:
      say: S ஒரு=INDEFINITE பூனை=cat | O மீனைத்=fish@specific-object-marked | V திருடுகிறது=steal !
    story.5:
      say: S டாமும்=tom+and மியாவும்=mia+and | V சிரிக்கிறார்கள்=laugh .
    story.6:
      say: S அவர்கள்=they | O ரொட்டி=bread | V சாப்பிடுகிறார்கள்=eat .
    story.7:
      say: T இப்போது=now | S அவர்கள்=they | C நண்பர்கள்=friend .
  questions:
    - ஜன்னலைத் திறப்பது யார்? | மியா. | டாம். | பூனை.
    - டாமும் மியாவும் என்ன சாப்பிடுகிறார்கள்? | ரொட்டி. | மீன். | ஆப்பிள்.

daily-life:
  title: அன்றாட வாழ்க்கை
  patterns:
    saying-when:
      name: எப்போது என்று சொல்லுதல்
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(-இல்)
      forms:
        - காலை → காலையில்
        - இரவு → இரவில்
        - ஒன்பது மணி → ஒன்பது மணிக்கு
    saying-where:
      name: எங்கே என்று சொல்லுதல்
      shape: S P+இல் V
      notes: place-before-verb place-marker(-இல்) word-after-noun(அருகில்)
      forms:
        - பள்ளி → பள்ளியில்
        - வீடு → வீட்டில்
        - தோட்டம் → தோட்டத்தில்
        - ஆறு → ஆற்றின் அருகில்
  sentences:
    saying-when.1:
      say: S நீனா=nina | T காலையில்=morning+in@time-marker(-இல்) | V ஓடுகிறாள்=run .
      also: T S V
      not: காலையில் > காலையை / காலையின் / காலையால் @time-marker(-இல்)
    saying-when.2:
      say: S [ நான்=i ] | T இன்று=today | V வேலை_செய்கிறேன்=work .
      also: T S V
    saying-when.3:
      say: S வங்கி=bank | T ஒன்பது=nine மணிக்குத்/மணிக்கு=oclock+at@time-case(DATIVE) | V திறக்கும்=open@present-for-habit .
      also: ஒன்பது மணிக்கு வங்கி திறக்கும்.
      notes: form-by-next-sound(மணிக்குத்)
      not: மணிக்குத் > மணியைத் / மணியின் / மணியால் @time-case(DATIVE)
    saying-when.4:
      say: S [ நாங்கள்=we@inclusive-we(நாம்,நாங்கள்) ] | T ஞாயிற்றுக்கிழமைகளில்=sunday+PLURAL+on:-இல்@time-marker(-இல்) | O கால்பந்து=soccer | V விளையாடுகிறோம்=play .
      also: (S T O) V
    saying-when.5:
      say: S [ அவன்=he ] | T இரவில்=night+at@time-marker(-இல்) | V எழுதுகிறான்=write .
      also: T S V
      not: இரவில் > இரவின் / இரவால் / இரவிடம் @time-marker(-இல்)
    saying-where.1:
      say: S சாரா=sara | P [ ஒரு=INDEFINITE ] மருத்துவமனையில்=hospital+at@place-marker(-இல்) | V வேலை_செய்கிறாள்=work .
      also: P S V
      not: மருத்துவமனையில் > மருத்துவமனையை / மருத்துவமனையால் / மருத்துவமனையின் @place-marker(-இல்)
    saying-where.2:
      say: S [ நான்=i ] | P ஆற்றின்=river அருகில்=near@word-after-noun(அருகில்) | V வசிக்கிறேன்=live .
      also: P S V
      not: ஆற்றின் அருகில் > அருகில் ஆற்றின் @word-after-noun(அருகில்) / ஆற்றை அருகில் / ஆற்றால் அருகில் @postposition-takes-case(அருகில்,GENITIVE)
    saying-where.3:
      say: S சாவிகள்=key+PLURAL | P மேசையின்=table மேல்=on@word-after-noun(மேல்) | V இருக்கின்றன=be .
      also: P S V
    saying-where.4:
      say: S பூனை=cat | P கட்டிலின்=bed அடியில்=under@word-after-noun(அடியில்) | V தூங்குகிறது=sleep .
      also: P S V
    saying-where.5:
      say: S [ நாங்கள்=we ] | P வீட்டில்=home+at@place-marker(-இல்) | V இருக்கிறோம்=be@be-for-state(இரு) .
      also: P S V
      not: வீட்டில் > வீடு / வீட்டை / வீட்டுக்கு @location-case(LOCATIVE)
    story.1:
      say: S உமர்=omar | P ஒரு=INDEFINITE பள்ளியில்=school+at | V வேலை_செய்கிறான்=work .
    story.2:
      say: T இன்று=today | S அவன்=he | Tb தாமதமாக=late-adv | V எழுந்திருக்கிறான்=wake-up .
    story.3:
      say: S அவன்=he | P பேருந்தில்=bus+in | O காலை_உணவு=breakfast | V சாப்பிடுகிறான்=eat .
    story.4:
      say: T எட்டு=eight மணிக்கு=oclock+at | S அவன்=he | P வகுப்பறையில்=classroom+in | V இருக்கிறான்=be .
    story.5:
      say: L ஆனால்=but | S குழந்தைகள்=child+PLURAL | P அங்கே=there | V இல்லை=be+not .
    story.6:
      say: T ஒன்பது=nine மணிக்கு=oclock+at | S சாரா=sara | V போன்_செய்கிறாள்=call .
    story.7:
      say: X உமர்=omar , | S இன்று=today | C விடுமுறை=holiday !
  questions:
    - உமர் எங்கே காலை உணவு சாப்பிடுகிறான்? | பேருந்தில். | வீட்டில். | பள்ளியில்.
    - சாரா எப்போது போன் செய்கிறாள்? | ஒன்பது மணிக்கு. | எட்டு மணிக்கு. | இரவில்.

yes-and-no:
  title: ஆம், இல்லை
  patterns:
    saying-no:
      name: இல்லை என்று சொல்லுதல்
      shape:
        - S O V+இல்லை
        - S P இல்லை
        - S C அல்ல
      notes: negation-with(இல்லை) word-never-changes(இல்லை)
      forms:
        - சாப்பிடு → சாப்பிடுவதில்லை
        - குடி → குடிப்பதில்லை
        - புரிகிறது → புரியவில்லை
        - இருக்கிறது → இல்லை
    yes-no-questions:
      name: ஆமா இல்லையா என்று கேட்டல்
      shape: S O V+ஆ ?
      notes: question-with(-ஆ) polite-you(நீங்கள்)
      forms:
        - தெரியும் → தெரியுமா
        - இருக்கிறான் → இருக்கிறானா
        - தேவை → தேவையா
  sentences:
    saying-no.1:
      say: S நான்=i | O இறைச்சி=meat | V சாப்பிடுவதில்லை=eat+not+HABITUAL@negative-in-verb .
      also: O S V
      not: சாப்பிடுவதில்லை > சாப்பிடுகிறேன் இல்லை / இல்லை சாப்பிடுகிறேன் / சாப்பிடு இல்லை @negative-in-verb
    saying-no.2:
      say: S மியா=mia | O காபி=coffee | V குடிப்பதில்லை=drink+not+HABITUAL@negative-in-verb .
      also: O S V
      not: குடிப்பதில்லை > குடிக்கிறாள் இல்லை / இல்லை குடிக்கிறாள் / குடிக்கிறாள் அல்ல @negative-in-verb
    saying-no.3:
      say: X மன்னிக்கவும்=sorry , | E [ எனக்குப்=i+DATIVE@experiencer-case(DATIVE) ] | V புரியவில்லை=understand+not@negative-in-verb .
      also: E V , X
      notes: form-by-next-sound(எனக்குப்)
    saying-no.4:
      say: S நாங்கள்=we | C சுற்றுலாப்_பயணிகள்=tourist+PLURAL | X அல்ல=not:அல்ல@negation-with(அல்ல) .
      notes: no-verb-be
    saying-no.5:
      say: S போன்=phone | P பையில்=bag+in | V இல்லை=be+not@absence-with(இல்லை) .
      also: P S V
      not: இல்லை > இருக்கிறது இல்லை / இல்லை இருக்கிறது / இரு இல்லை @negative-verb(இல்லை)
    yes-no-questions.1:
      say: S [ நீங்கள்=you:நீங்கள்@polite-you(நீங்கள்) ] | O ஆங்கிலம்=english | V பேசுவீர்களா=speak+QUESTION@question-with(-ஆ) ?
      also: O S V
      not: பேசுவீர்களா > பேசுவாயா / பேசுவானா / பேசுமா @verb-agrees
    yes-no-questions.2:
      say: E [ உனக்கு/உனக்குத்=you+DATIVE ] | S உதவி=help-noun | V தேவையா=need+QUESTION@question-with(-ஆ) ?
      also: உதவி உனக்குத் தேவையா?
      not: உனக்கு > நீ / உன்னை / உன்னில் @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: S ரயில்=train | P இங்கே=here | V நிற்குமா=stop+QUESTION@question-with(-ஆ) ?
      also: P S V
      not: நிற்குமா > நிற்பானா / நிற்பேனா / நிற்பாளா @verb-agrees
    yes-no-questions.4:
      say: S லியோ=leo | P ஹோட்டலில்=hotel+at | V இருக்கிறானா=be+QUESTION@question-with(-ஆ) ?
      also: P S V
    yes-no-questions.5:
      say: E அவர்களுக்கு/அவர்களுக்குத்=they+DATIVE@experiencer-case(DATIVE) | S முகவரி=address | V தெரியுமா=know+QUESTION@question-with(-ஆ) ?
      also: முகவரி அவர்களுக்குத் தெரியுமா?
    story.1:
      say: S பூனை=cat | V சாப்பிடவில்லை=eat+not ; | S2 திரு._சில்வா=mr-silva | R2 சாராவுக்கு=sara+to | V2 போன்_செய்கிறார்=call@honorific-form(-ஆர்) .
      clauses: 2=main
    story.2:
      say: E பூனைக்கு=cat+DATIVE | S மருந்து=medicine | V தேவையா=need+QUESTION ?
    story.3:
      say: X மன்னிக்கவும்=sorry , | E எனக்குத்=i+DATIVE | V தெரியவில்லை=know+not .
    story.4:
      say: T மாலையில்=evening+in | S சாரா=sara | P தோட்டத்தில்=garden+in | O டாமையும்=tom+and பூனையையும்=cat+and | V பார்க்கிறாள்=see .
    story.5:
      say: X டாம்=tom , | S நீ=you | R பூனைக்குச்=cat+to | V சாப்பாடு_போடுகிறாயா=feed+QUESTION ?
    story.6:
      say: X ஆமாம்=yes , | S மியாவும்=mia+also | R பூனைக்குச்=cat+to | V சாப்பாடு_போடுகிறாள்=feed .
    story.7:
      say: X திரு._சில்வா=mr-silva , | E பூனைக்கு=cat+DATIVE | S மருத்துவர்=doctor | V தேவையில்லை=need+not !
  questions:
    - சாரா பூனையை எங்கே பார்க்கிறாள்? | தோட்டத்தில். | கட்டிலின் அடியில். | ஆற்றின் அருகில்.
    - பூனைக்குச் சாப்பாடு போடுவது யார்? | டாமும் மியாவும். | சாராவும் உமரும். | லியோவும் நீனாவும்.

family:
  title: குடும்பம்
  patterns:
    having-something:
      name: உங்களிடம் இருப்பதைச் சொல்லுதல்
      shape:
        - E+இடம் S இருக்கிறது
        - E+க்கு S V
      notes: have-as-existence(இரு) experiencer-first absence-with(இல்லை)
      forms:
        - நான் → என்னிடம், எனக்கு
        - நீங்கள் → உங்களிடம், உங்களுக்கு
    whose-it-is:
      name: யாருடையது என்று சொல்லுதல்
      shape:
        - S என் C
        - S …இன் C
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - நான் → என்
        - நீ → உன்
        - அவள் → அவளுடைய
        - சாரா → சாராவின்
  sentences:
    having-something.1:
      say: E டாமிடம்=tom+LOCATIVE | S [ ஒரு=INDEFINITE ] நாய்=dog | V இருக்கிறது=exist>have@have-as-existence(இரு) .
      also: S E V
      not: டாமிடம் > டாம் / டாமை / டாமால் @have-as-existence(-இடம்)
    having-something.2:
      say: E எனக்கு=i+DATIVE | S [ ஓர்=INDEFINITE ] அண்ணன்=older-brother | V இருக்கிறான்=exist>have@have-as-existence(இரு) .
      also: S E V
      not: இருக்கிறான் > இருக்கிறேன் / இருக்கிறாள் / இருக்கின்றன @verb-agrees
    having-something.3:
      say: E [ உங்களுக்குக்=you:நீங்கள்+DATIVE@form-by-next-sound(உங்களுக்குக்) ] | S குழந்தைகள்=child+PLURAL | V இருக்கிறார்களா=exist+QUESTION>have@have-as-existence(இரு) ?
    having-something.4:
      say: E அவர்களுக்கு=they+DATIVE@experiencer-case(DATIVE) | S [ ஒரு=INDEFINITE ] மகள்=daughter | V இருக்கிறாள்=exist>have .
      also: S E V
      not: அவர்களுக்கு > அவர்கள் / அவர்களை / அவர்களால் @experiencer-case(DATIVE)
    having-something.5:
      say: E எங்களிடம்=we+LOCATIVE | S கார்=car | V இல்லை=exist+not>have+not@absence-with(இல்லை) .
      also: S E V
    whose-it-is.1:
      say: S இது=this:இது | C என்=my@owner-before-thing குடும்பம்=family .
      also: C S
      not: என் குடும்பம் > குடும்பம் என் @owner-before-thing / நான் குடும்பம் / என்னை குடும்பம் @owner-case(GENITIVE)
    whose-it-is.2:
      say: S உமர்=omar | C சாராவின்=sara+GENITIVE@owner-case(GENITIVE) கணவர்=husband .
      also: C S
      not: சாராவின் கணவர் > கணவர் சாராவின் @owner-before-thing / சாராவில் கணவர் / சாராவை கணவர் @owner-case(GENITIVE)
    whose-it-is.3:
      say: S இது=this:இது | C உன்=your@owner-before-thing குடையா=umbrella+QUESTION@question-with(-ஆ) ?
      also: C S
      not: உன் > நீ / உன்னை / உன்னில் @owner-case(GENITIVE)
    whose-it-is.4:
      say: S அவளுடைய=her@possession-with(-உடைய) அம்மா=mother | C [ ஒரு=INDEFINITE ] செவிலியர்=nurse .
    whose-it-is.5:
      say: E எங்கள்=our@owner-before-thing பெற்றோரிடம்=parent+LOCATIVE | S [ ஒரு=INDEFINITE ] பண்ணை=farm | V இருக்கிறது=exist>have .
      also: S E V
    story.1:
      say: S மியா=mia | P திரு._சில்வாவின்=mr-silva+of புத்தகத்தில்=book+in | O ஒரு=INDEFINITE புகைப்படத்தைக்=photo | V கண்டுபிடிக்கிறாள்=find .
    story.2:
      say: P புகைப்படத்தில்=photo+in | S ஓர்=INDEFINITE இளைஞன்=young+man:இளைஞன் | Pb மோட்டார்_சைக்கிளில்=motorcycle+on | V உட்கார்ந்திருக்கிறான்=sit>be .
    story.3:
      say: S இவர்=this:இவர் | C உங்கள்=your:உங்கள் மகனா=son+QUESTION ?
    story.4:
      say: X இல்லை=no , | S அது=that:அது | C நான்தான்=i+EMPHASIS !
    story.5:
      say: S மோட்டார்_சைக்கிள்=motorcycle | P என்=my கேரேஜில்=garage+in | V இருக்கிறது=be , | S2 சாவியும்=key+also | E2 என்னிடம்=i+LOCATIVE | V2 இருக்கிறது=exist>have .
      clauses: 2=main
    story.6:
      say: T இன்று=today | E உங்களுக்கு=you:நீங்கள்+DATIVE | S நேரம்=time | V இருக்கிறதா=exist+QUESTION>have ?
    story.7:
      say: T பிற்பகலில்=afternoon+in | S பக்கத்து_வீட்டுக்காரர்கள்=neighbor | O மியாவையும்=mia+and திரு._சில்வாவையும்=mr-silva+and | P மோட்டார்_சைக்கிளில்=motorcycle+on | V பார்க்கிறார்கள்=see !
  questions:
    - மியா புகைப்படத்தை எங்கே கண்டுபிடிக்கிறாள்? | புத்தகத்தில். | பையில். | கேரேஜில்.
    - புகைப்படத்தில் இருப்பவர் யார்? | திரு. சில்வா. | திரு. சில்வாவின் மகன். | சாராவின் கணவர்.

at-home:
  title: வீட்டில்
  patterns:
    describing-things:
      name: ஒன்று எப்படி இருக்கிறது
      shape: S C+ஆக V
      notes: be-for-state(இரு) complement-case(ADVERBIAL)
      forms:
        - அழகான → அழகாக இருக்கிறது
        - சிறிய → சிறியதாக இருக்கிறது
    what-is-there:
      name: ஓரிடத்தில் இருப்பதைச் சொல்லுதல்
      shape:
        - P S இருக்கிறது
        - P S இல்லை
      notes: existence-with(இரு) place-first absence-with(இல்லை)
      forms:
        - மரம் → இருக்கிறது
        - மரங்கள் → இருக்கின்றன
  sentences:
    describing-things.1:
      say: S சமையலறை=kitchen | C சிறியதாக=small@complement-case(ADVERBIAL) | V இருக்கிறது=be .
      not: சிறியதாக > சிறிய / சிறியதை / சிறு @complement-case(ADVERBIAL)
    describing-things.2:
      say: S தண்ணீர்=water | C குளிர்ச்சியாக=cold@complement-case(ADVERBIAL) | V இருக்கிறது=be .
    describing-things.3:
      say: S உங்கள்=your:உங்கள் வீடு=house | C அழகாக=beautiful@complement-case(ADVERBIAL) | V இருக்கிறது=be !
      not: அழகாக > அழகான / அழகிய / அழகை @complement-case(ADVERBIAL)
    describing-things.4:
      say: S துண்டுகள்=towel+PLURAL | C சுத்தமாக=clean | V இருக்கின்றனவா=be+QUESTION@be-for-state(இரு) ?
    describing-things.5:
      say: S [ நான்=i ] | C மிகவும்=very களைப்பாக=tired | V இருக்கிறேன்=be@be-for-state(இரு) .
      not: இருக்கிறேன் > இருக்கிறாள் / இருக்கிறான் / இருக்கிறோம் @verb-agrees
    what-is-there.1:
      say: P தோட்டத்தில்=garden+in | S [ ஒரு=INDEFINITE ] மரம்=tree | V இருக்கிறது=exist@existence-with(இரு) .
      also: S P V
      not: இருக்கிறது > இருக்கின்றன / இருக்கிறான் / இருக்கிறார்கள் @verb-agrees
    what-is-there.2:
      say: P அலமாரித்_தட்டில்=shelf+on | S கோப்பைகள்=cup+PLURAL | V இருக்கின்றன=exist@verb-agrees .
      also: S P V
      not: இருக்கின்றன > இருக்கிறார்கள் / இருக்கிறோம் / இருக்கிறாள் @verb-agrees
    what-is-there.3:
      say: P குளியலறையில்=bathroom+in | S ஷவர்=shower | V இருக்கிறதா=exist+QUESTION@existence-with(இரு) ?
      also: S P V
    what-is-there.4:
      say: P குளிர்சாதனப்_பெட்டியில்=fridge+in | S பால்=milk | V இல்லை=exist+not@absence-with(இல்லை) .
      also: S P V
      not: இல்லை > அல்ல @word-for-this-sense(இல்லை,அல்ல) / இருக்கிறது இல்லை / இல்லை இருக்கிறது @negative-verb(இல்லை)
    what-is-there.5:
      say: P என்=my அறையில்=room+in | S [ ஓர்=INDEFINITE ] எலி=mouse | V இருக்கிறது=exist@existence-with(இரு) !
      also: S P V
    story.1:
      say: S மியாவின்=mia+of வீடு=house>apartment | C அழகாக=nice | V இருக்கிறது=be , | L2 ஆனால்=but | S2 நாற்காலிகள்=chair+PLURAL | V2 இல்லை=exist+not .
      clauses: 2=main
    story.2:
      say: S இன்று=today | C அவளுடைய=her பிறந்தநாள்=birthday ; | S2 அவள்=she | C2 தனியாக=alone | V2 இருக்கிறாள்=be .
      clauses: 2=main
    story.3:
      say: T மாலையில்=evening+in | E அவளுக்கு=she+DATIVE | S ஒரு=INDEFINITE சத்தம்=noise | V கேட்கிறது=hear .
    story.4:
      say: P வாசலில்=door:வாசல்+at | S ஆட்கள்=people:ஆட்கள் | V இருக்கிறார்கள்=exist !
    story.5:
      say: S அவர்கள்=they | C அவளுடைய=her பக்கத்து_வீட்டுக்காரர்கள்=neighbor .
    story.6:
      say: S டாம்=tom | O கேக்=cake | V கொண்டுவருகிறான்=bring , | S2 ஒவ்வொருவரும்=everyone:ஒவ்வொருவரும் | O2 ஒரு=INDEFINITE நாற்காலி=chair | V2 கொண்டுவருகிறார்கள்=bring .
      clauses: 2=main
    story.7:
      say: T இப்போது=now | S வீடு=house>apartment | V நிறைந்திருக்கிறது=full+be , | S2 மியா=mia | C2 மகிழ்ச்சியாக=happy | V2 இருக்கிறாள்=be .
      clauses: 2=main
  questions:
    - வாசலில் இருப்பது யார்? | மியாவின் பக்கத்து வீட்டுக்காரர்கள். | மியாவின் பெற்றோர். | மியாவின் அண்ணன்.
    - ஒவ்வொருவரும் என்ன கொண்டுவருகிறார்கள்? | நாற்காலி. | கோப்பை. | புத்தகம்.

food:
  title: உணவு
  patterns:
    liking-things:
      name: பிடித்ததைச் சொல்லுதல்
      shape: E+க்கு S பிடிக்கும்
      notes: experiencer-case(DATIVE) word-never-changes(பிடிக்கும்)
      forms:
        - நான் → எனக்கு
        - நீ → உனக்கு
        - பிடிக்கும் → பிடிக்காது
    wanting-and-ordering:
      name: வேண்டியதைக் கேட்டல்
      shape: E+க்கு S வேண்டும்
      notes: want-with(வேண்டும்) experiencer-case(DATIVE) word-never-changes(வேண்டும்)
      forms:
        - வேண்டும் → வேண்டுமா
        - வேண்டும் → வேண்டாம்
  sentences:
    liking-things.1:
      say: E எனக்கு/எனக்குப்=i+DATIVE@experiencer-case(DATIVE) | S சாக்லேட்=chocolate | V பிடிக்கும்=like@liked-thing-is-subject(பிடிக்கும்) .
      also: சாக்லேட் எனக்குப் பிடிக்கும்.
      not: எனக்கு > நான் / என்னில் / என்னால் @experiencer-case(DATIVE)
    liking-things.2:
      say: E [ உனக்கு/உனக்குப்=you+DATIVE ] | S சீஸ்=cheese | V பிடிக்குமா=like+QUESTION@liked-thing-is-subject(பிடிக்கும்) ?
      also: சீஸ் உனக்குப் பிடிக்குமா?
      not: பிடிக்குமா > பிடிக்கிறாயா / பிடிப்பாயா / பிடிப்பீர்களா @liked-thing-is-subject(பிடிக்கும்)
    liking-things.3:
      say: E என்=my மகளுக்குக்=daughter+DATIVE@experiencer-case(DATIVE) | S காய்கறிகள்=vegetable+PLURAL | V பிடிக்காது=like+not@negative-in-verb .
    liking-things.4:
      say: E எங்களுக்கு/எங்களுக்குப்=we+DATIVE@experiencer-case(DATIVE) | S இந்த=this உணவகம்=restaurant | V பிடிக்கும்=like .
      also: இந்த உணவகம் எங்களுக்குப் பிடிக்கும்.
      not: எங்களுக்கு > நாங்கள் / எங்கள் / எங்களிடம் @experiencer-case(DATIVE)
    liking-things.5:
      say: E குழந்தைகளுக்கு=child+PLURAL+DATIVE@experiencer-case(DATIVE) | S ஐஸ்கிரீம்=ice-cream | V மிகவும்=very பிடிக்கும்=like>love .
      also: S E V
    wanting-and-ordering.1:
      say: E [ எனக்கு=i+DATIVE ] | S [ ஒரு=INDEFINITE ] சாண்ட்விச்=sandwich | V வேண்டும்=want@want-with(வேண்டும்) .
      also: S E V
      not: எனக்கு > நான் / என்னை / என்னால் @experiencer-case(DATIVE)
    wanting-and-ordering.2:
      say: E [ உங்களுக்குச்=you:நீங்கள்+DATIVE@form-by-next-sound(உங்களுக்குச்) ] | S சர்க்கரை=sugar | V வேண்டுமா=want+QUESTION@want-with(வேண்டும்) ?
    wanting-and-ordering.3:
      say: E அவளுக்குச்=she+DATIVE | S சாதம்=rice | V வேண்டாம்=want+not@negative-verb(வேண்டாம்) .
      not: வேண்டாம் > வேண்டும் இல்லை / இல்லை வேண்டும் / வேண்டும் அல்ல @negative-verb(வேண்டாம்)
    wanting-and-ordering.4:
      say: X [ தயவுசெய்து=please ] | R [ எனக்கு/எனக்குக்=i+DATIVE ] | O [ ஒரு=INDEFINITE ] சாலட்=salad | V கொடுங்கள்=give+IMPERATIVE>want@request-with(-உங்கள்) .
      also:
        - R , X O V / R O X V / R O V , X
        - தயவுசெய்து ஒரு சாலட் எனக்குக் கொடுங்கள்.
    wanting-and-ordering.5:
      say: E எங்களுக்குப்=we+DATIVE | S பழச்சாறு=juice | V வேண்டும்=want@want-with(வேண்டும்) .
      not: எங்களுக்குப் > நாங்கள் / எங்களைப் @experiencer-case(DATIVE) / நமக்குப் @inclusive-we(நமக்கு,எங்களுக்கு)
    story.1:
      say: E சாராவுக்குப்=sara+DATIVE | V பசிக்கிறது=hungry , | S2 சூப்=soup | V2 வேண்டும்=want .
      clauses: 2=main
    story.2:
      say: S உமர்=omar | V சமைக்கிறான்=cook , | L2 ஆனால்=but | P2 அவனுடைய=his சூப்பில்=soup+in | S2 உப்பு=salt>salty | C2 மிகவும்=very அதிகம்=much:அதிகம் .
      clauses: 2=main
    story.3:
      say: S என்=my சூப்=soup | E உனக்குப்=you+DATIVE | V பிடித்திருக்கிறதா=like+QUESTION ?
    story.4:
      say: E எனக்குக்=i+DATIVE | S கிண்ணம்=bowl | V பிடித்திருக்கிறது=like .
    story.5:
      say: S உமர்=omar | O2 சூப்பை=soup | V2 ருசிபார்த்துவிட்டு=taste-verb+CONVERB | R ஓர்=INDEFINITE உணவகத்துக்கு=restaurant+to | V போன்_செய்கிறான்=call .
    story.6:
      say: E எங்களுக்கு=we+DATIVE | S ஒரு=INDEFINITE பீட்சா=pizza | V வேண்டும்=want .
    story.7:
      say: E சர்வருக்கு=waiter+DATIVE | S அவர்களுடைய=their முகவரி=address | T ஏற்கெனவே=already | V தெரியும்=know .
  questions:
    - சாராவுக்கு எது பிடித்திருக்கிறது? | கிண்ணம். | சூப். | ரொட்டி.
    - உமர் என்ன ஆர்டர் செய்கிறான்? | பீட்சா. | சாலட். | சாதம்.

shopping:
  title: கடைவீதியில்
  patterns:
    what-kind:
      name: எப்படிப்பட்டது என்று சொல்லுதல்
      shape:
        - E புதிய S V
        - S நல்ல C
      notes: adjective-before-noun word-never-changes(புதிய)
      forms:
        - புதிய காலணி → புதிய காலணிகள்
    counting-and-amounts:
      name: எண்ணிக்கையும் அளவும்
      shape:
        - S மூன்று O V
        - E கொஞ்சம் S V
      notes: word-before-noun(மூன்று) form-of-word(ஒன்று,ஒரு)
      forms:
        - ஒன்று → ஒரு முட்டை
        - ஆறு → ஆறு முட்டைகள்
  sentences:
    what-kind.1:
      say: E [ எனக்கு=i+DATIVE ] | S [ ஒரு=INDEFINITE ] வெள்ளைச்=white@adjective-before-noun சட்டை=shirt | V வேண்டும்=want .
      also: S E V
      notes: form-by-next-sound(வெள்ளைச்)
    what-kind.2:
      say: E நீனாவுக்குப்=nina+DATIVE | S புதிய=new@adjective-before-noun காலணிகள்=shoe+PLURAL | V தேவை=need .
      not: புதிய காலணிகள் > காலணிகள் புதிய @adjective-before-noun / புதியவை காலணிகள் / புதியது காலணிகள் @word-never-changes(புதிய)
    what-kind.3:
      say: E [ உங்களிடம்=you:நீங்கள்+LOCATIVE ] | S பெரிய=big@adjective-before-noun பெட்டி=box | V இருக்கிறதா=exist+QUESTION>have ?
      also: S E V
      not: பெரிய பெட்டி > பெட்டி பெரிய @adjective-before-noun / பெரியது பெட்டி / பெரியவை பெட்டி @word-never-changes(பெரிய)
    what-kind.4:
      say: E அவளுக்குச்/அவளுக்குப்=she+DATIVE | S சிவப்பு=red@adjective-before-noun உடை=dress | V பிடித்திருக்கிறது=like .
      also: சிவப்பு உடை அவளுக்குப் பிடித்திருக்கிறது.
    what-kind.5:
      say: S அது=that:அது | C நல்ல=good@adjective-before-noun விலை=price .
      also: C S
      not: நல்ல விலை > விலை நல்ல @adjective-before-noun / நல்லது விலை / நன்றாக விலை @form-needed(ATTRIBUTIVE)
    counting-and-amounts.1:
      say: S டாம்=tom | O மூன்று=three@word-before-noun(மூன்று) தக்காளிகள்=tomato+PLURAL | V வாங்குகிறான்=buy .
      also:
        - O S V
        - டாம் தக்காளிகள் மூன்று வாங்குகிறான்.
    counting-and-amounts.2:
      say: E நமக்கு/நமக்குத்=we:நாம்+DATIVE | S ஆறு=six@word-before-noun(ஆறு) முட்டைகள்=egg+PLURAL | V தேவை=need .
      also:
        - ஆறு முட்டைகள் நமக்குத் தேவை.
        - நமக்கு முட்டைகள் ஆறு தேவை.
      not: ஆறு > ஆறுகள் / ஆறின் / ஆறான @word-never-changes(ஆறு)
    counting-and-amounts.3:
      say: E [ எனக்கு/எனக்குத்=i+DATIVE ] | S இரண்டு=two@word-before-noun(இரண்டு) பாட்டில்=bottle தண்ணீர்=water | V வேண்டும்=want .
      also:
        - S E V
        - எனக்கு இரண்டு தண்ணீர் பாட்டில் வேண்டும்.
        - எனக்குத் தண்ணீர் இரண்டு பாட்டில் வேண்டும்.
    counting-and-amounts.4:
      say: P இந்தத்=this தெருவில்=street+in | S பல=many@word-before-noun(பல) கடைகள்=store+PLURAL | V இருக்கின்றன=exist .
      also:
        - S P V
        - இந்தத் தெருவில் கடைகள் பல இருக்கின்றன.
      not: பல > பலர் / பலது / பலவான @word-never-changes(பல)
    counting-and-amounts.5:
      say: E என்னிடம்=i+LOCATIVE | S கொஞ்சம்=a-little@word-before-noun(கொஞ்சம்) பணம்=money | V இருக்கிறது=exist>have .
      also:
        - S E V
        - என்னிடம் பணம் கொஞ்சம் இருக்கிறது.
      not: கொஞ்சம் > சில @word-for-this-sense(கொஞ்சம்,சில) / சிலர் @word-for-this-sense(கொஞ்சம்,சிலர்) / சிறியது @word-for-this-sense(கொஞ்சம்,சிறியது)
    story.1:
      say: E லியோவுக்கு=leo+DATIVE | S ஒரு=INDEFINITE புதிய=new கோட்டு=coat | V வேண்டும்=want .
    story.2:
      say: S அவனும்=he+and மியாவும்=mia+and | P விலை_அதிகமான=expensive:விலை_அதிகமான ஒரு=INDEFINITE கடையில்=store+in | V இருக்கிறார்கள்=be .
    story.3:
      say: S லியோ=leo | O ஐந்து=five கருப்புக்=black கோட்டுகளையும்=coat+and நான்கு=four நீலக்=blue கோட்டுகளையும்=coat+and | V போட்டுப்_பார்க்கிறான்=try-on .
    story.4:
      say: E அவனுக்கு=he+DATIVE | S இந்தக்=this கோட்டுகள்=coat+PLURAL | V பிடிக்கவில்லை=like+not .
    story.5:
      say: T பிறகு=then | S அவன்=he | P நாற்காலியில்=chair+on | O ஒரு=INDEFINITE பழுப்புக்=brown கோட்டைப்=coat | V பார்க்கிறான்=see .
    story.6:
      say: E எனக்கு=i+DATIVE | S இந்த=this அழகான=beautiful கோட்டு=coat | V வேண்டும்=want !
    story.7:
      say: X லியோ=leo , | S அது=that:அது | C உன்=your பழைய=old கோட்டு=coat .
  questions:
    - லியோ எத்தனை கருப்புக் கோட்டுகளைப் போட்டுப் பார்க்கிறான்? | ஐந்து. | நான்கு. | இரண்டு.
    - லியோவுக்கு எந்தக் கோட்டு பிடித்திருக்கிறது? | அவனுடைய பழைய கோட்டு. | நீலக் கோட்டு. | மியாவின் கோட்டு.

getting-to-know-you:
  title: அறிமுகம்
  patterns:
    asking-what-who:
      name: என்ன, யார் என்று கேட்டல்
      shape:
        - S என்ன V ?
        - S யார் ?
      notes: question-word-in-place word-not-needed(-ஆ)
      forms:
        - யார் → யாருக்கு
    asking-where-when:
      name: எங்கே, எப்போது என்று கேட்டல்
      shape:
        - S எங்கே V ?
        - S எப்போது V ?
      notes: question-word-in-place verb-last
      forms:
        - இங்கே, அங்கே → எங்கே
        - இப்போது, அப்போது → எப்போது
  sentences:
    asking-what-who.1:
      say: S [ நீ=you ] | O என்ன=what | V படிக்கிறாய்=study ?
      also: O S V
      not: படிக்கிறாய் > படிக்கிறாயா @word-not-needed(-ஆ) / படிக்கிறேன் / படிக்கிறாள் @verb-agrees
    asking-what-who.2:
      say: S உங்கள்=your:உங்கள் பெயர்=name | C என்ன=what ?
      also: C S
      notes: no-verb-be
      not: உங்கள் > நீங்கள் / உங்களை @owner-case(GENITIVE) / உன் @polite-you(உங்கள்)
    asking-what-who.3:
      say: S அந்த/அந்தப்=that உயரமான=tall பெண்=woman | C யார்=who ?
      also:
        - C S
        - உயரமான அந்தப் பெண் யார்?
    asking-what-who.4:
      say: S இந்த=this வார்த்தையின்=word+of அர்த்தம்=meaning>mean | C என்ன=what ?
      also: C S
    asking-what-who.5:
      say: E யாரிடம்=who+LOCATIVE@have-as-existence(இரு) | S கேள்வி=question | V இருக்கிறது=exist>have ?
      also: S E V
      not: யாரிடம் > யார் / யாரை / யாரால் @have-as-existence(-இடம்)
    asking-where-when.1:
      say: S [ நீ=you ] | P எங்கே=where | V வசிக்கிறாய்=live ?
      also: P S V
      not: வசிக்கிறாய் > வசிக்கிறாயா @word-not-needed(-ஆ) / வசிக்கிறேன் / வசிக்கிறாள் @verb-agrees
    asking-where-when.2:
      say: S விருந்து=party | T எப்போது=when | V தொடங்குகிறது=start ?
      also: T S V
    asking-where-when.3:
      say: S கழிப்பறை=restroom | P எங்கே=where | V [ இருக்கிறது=be ] ?
      also: P (S V)
      not: இருக்கிறது > இருக்கிறதா @word-not-needed(-ஆ) / இருக்கிறான் / இருக்கின்றன @verb-agrees
    asking-where-when.4:
      say: S நூலகம்=library | T எப்போது=when | V மூடப்படும்=close+PASSIVE ?
      also: T S V
    asking-where-when.5:
      say: S நம்=our:நம்@inclusive-we(நம்,எங்கள்) விருந்தினர்கள்=guest+PLURAL | P எங்கே=where | V [ இருக்கிறார்கள்=be ] ?
      also: P (S V)
      not: இருக்கிறார்கள் > இருக்கிறார்களா @word-not-needed(-ஆ) / இருக்கின்றன / இருக்கிறது @verb-agrees
    story.1:
      say: S லியோ=leo | P ரயிலில்=train+in | M ஒரு=INDEFINITE பெண்ணுடன்=woman+with | V பேசுகிறான்=talk .
    story.2:
      say: S நீங்கள்=you:நீங்கள் | P எங்கே=where | V வேலை_செய்கிறீர்கள்=work ?
    story.3:
      say: S நான்=i | P பழைய=old பாலத்தின்=bridge அருகில்=near | Pb ஓர்=INDEFINITE அலுவலகத்தில்=office+in | V வேலை_செய்கிறேன்=work .
    story.4:
      say: S என்=my தங்கையும்=younger-sister+also | P அங்கேதான்=there+EMPHASIS | V வேலை_செய்கிறாள்=work , | S2 அவளுடைய=her மேலதிகாரி=boss | C2 மிகவும்=very கண்டிப்பானவர்=strict !
      clauses: 2=main
    story.5:
      say: S உங்கள்=your:உங்கள் தங்கையின்=younger-sister+of பெயர்=name | C என்ன=what ?
    story.6:
      say: S அவளுடைய=her பெயர்=name | C மியா=mia .
    story.7:
      say: S நான்தான்=i+EMPHASIS | C அவளுடைய=her மிகவும்=very கண்டிப்பான=strict மேலதிகாரி=boss .
  questions:
    - அலுவலகம் எங்கே இருக்கிறது? | பாலத்தின் அருகில். | நூலகத்தின் அருகில். | ஹோட்டலின் அருகில்.
    - ரயிலில் இருக்கும் பெண் யார்? | மியாவின் மேலதிகாரி. | மியாவின் மருத்துவர். | மியாவின் பக்கத்து வீட்டுக்காரர்.

in-town:
  title: ஊருக்குள்
  patterns:
    going-and-coming:
      name: ஓரிடத்துக்குப் போவதும் வருவதும்
      shape:
        - S P+க்கு V
        - S P+இலிருந்து V
      notes: destination-case(DATIVE) source-marker(-இலிருந்து) form-by-next-sound(சந்தைக்குப்)
      forms:
        - சந்தை → சந்தைக்கு → சந்தைக்குப் போ
        - பாரிஸ் → பாரிஸிலிருந்து
    giving-instructions:
      name: செய்யச் சொல்லுதல்
      shape:
        - O V
        - O V+உங்கள்
        - O V+ஆதே
      notes: command-form request-with(-உங்கள்) negative-command-with(-ஆதே) specific-object-marked
      forms:
        - பார் → பாருங்கள்
        - மற → மறக்காதே, மறக்காதீர்கள்
  sentences:
    going-and-coming.1:
      say: S டாம்=tom | P சந்தைக்குப்=market+to@destination-marker(-க்கு) | V போகிறான்=go .
      not: சந்தைக்குப் > சந்தையைப் / சந்தையின் / சந்தையிடம் @destination-case(DATIVE)
    going-and-coming.2:
      say: S இந்த=this ரயில்=train | P பாரிஸிலிருந்து=paris+from@source-marker(-இலிருந்து) | V வருகிறது=come .
      also: P S V
      not: பாரிஸிலிருந்து > பாரிஸை / பாரிஸின் / பாரிஸிடமிருந்து @source-marker(-இலிருந்து)
    going-and-coming.3:
      say: S இந்தப்=this பேருந்து=bus | P விமான_நிலையத்துக்குப்=airport+to@destination-marker(-க்கு) | V போகுமா=go+QUESTION ?
    going-and-coming.4:
      say: S [ நாங்கள்=we ] | T சனிக்கிழமைகளில்=saturday+PLURAL+on:-இல் | P கடற்கரைக்குப்=beach+to@destination-marker(-க்கு) | V போவோம்=go@present-for-habit .
      also: T S P V
      not: கடற்கரைக்குப் > கடற்கரையைப் / கடற்கரையின் / கடற்கரையிடம் @destination-case(DATIVE)
    going-and-coming.5:
      say: S [ நான்=i ] | P ரயில்_நிலையத்திலிருந்து=station+from@source-marker(-இலிருந்து) | Pb அலுவலகத்துக்கு=office+to | V நடந்து=walk+CONVERB போகிறேன்=go .
      also: (S P Pb) V
    giving-instructions.1:
      say: X [ தயவுசெய்து=please ] | O கதவைத்=door+ACCUSATIVE@specific-object-marked | V திறங்கள்=open+IMPERATIVE@request-with(-உங்கள்) .
      also: O V , X / O X V
      not: திறங்கள் > திற @form-matches-listener / திறந்து / திறக்கிறீர்கள் @command-form
    giving-instructions.2:
      say: P தெருமுனையில்=corner+at | Pb வலதுபுறம்=right-direction | V திரும்புங்கள்=turn+IMPERATIVE@request-with(-உங்கள்) .
      also: Pb P V
    giving-instructions.3:
      say: O வரைபடத்தைப்=map+ACCUSATIVE@specific-object-marked | V பார்=look+IMPERATIVE@command-form .
      not: வரைபடத்தைப் > வரைபடத்துக்குப் / வரைபடத்தின் / வரைபடத்திடம் @object-case(ACCUSATIVE)
    giving-instructions.4:
      say: O [ உன்=your ] டிக்கெட்டை=ticket+ACCUSATIVE | V மறக்காதே=forget+not+IMPERATIVE@negative-command-with(-ஆதே) !
      not: மறக்காதே > மற இல்லை / இல்லை மற / மறக்காத @negative-command-with(-ஆதே)
    giving-instructions.5:
      say: X [ தயவுசெய்து=please ] | P இங்கே=here | V காத்திருங்கள்=wait+IMPERATIVE@request-with(-உங்கள்) .
      also: P X V / P V , X
    story.1:
      say: S மியா=mia | M டாமின்=tom+of நாயுடன்=dog+with | P பூங்காவுக்குப்=park+to | V போகிறாள்=go .
    story.2:
      say: S அவள்=she | O2 வீட்டுக்குப்=home+to போகும்=go வழியை=way-route | V2 மறந்துவிட்டு=forget+CONVERB | R டாமுக்கு=tom+to | V போன்_செய்கிறாள்=call .
    story.3:
      say: V கவலைப்படாதே=worry+not+IMPERATIVE , | O2 நாயைப்=dog | V2 பின்தொடர்ந்து=follow போ=go+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S நாய்=dog | P பூங்காவிலிருந்து=park+from | Pb சந்தைக்கு=market+to | V ஓடுகிறது=run .
    story.5:
      say: P அங்கே=there | S நாய்=dog | V2 உட்கார்ந்து=sit+CONVERB | O ஒரு=INDEFINITE பெரிய=big எலும்பைப்=bone | V பார்க்கிறது=look .
    story.6:
      say: S மியா=mia | T2 பத்து=ten நிமிடம்=minute | V2 காத்திருந்து=wait+CONVERB , | T பிறகு=then | O எலும்பை=bone | V வாங்குகிறாள்=buy .
    story.7:
      say: T இப்போது=now | E நாய்க்கு=dog+DATIVE | S வீட்டுக்குப்=home+to போகும்=go வழி=way-route | V நினைவுக்கு_வருகிறது=remember:நினைவுக்கு_வா !
  questions:
    - நாய் எங்கே ஓடுகிறது? | சந்தைக்கு. | ரயில் நிலையத்துக்கு. | கடற்கரைக்கு.
    - மியா என்ன வாங்குகிறாள்? | எலும்பு. | வரைபடம். | டிக்கெட்.

free-time:
  title: ஓய்வு நேரம்
  patterns:
    being-able:
      name: என்ன செய்ய முடியும் என்று சொல்லுதல்
      shape:
        - E+க்கு V+அத் தெரியும்
        - E+ஆல் V+அ முடியும்
      notes: skill-or-possibility(தெரியும்,முடியும்) verb-form-before(முடியும்,INFINITIVE)
      forms:
        - நீந்து → நீந்தத் தெரியும்
        - வா → வர முடியும்
        - தெரியும் → தெரியாது
    how-often:
      name: எத்தனை முறை என்று சொல்லுதல்
      shape: S அடிக்கடி O V
      notes: frequency-before-verb present-for-habit
      forms:
        - படி → படிக்கிறேன், படிப்பேன்
        - பார் → பார்க்கிறோம், பார்ப்போம்
  sentences:
    being-able.1:
      say: E எனக்கு=i+DATIVE | V நீந்தத்=swim+INFINITIVE | Vb தெரியும்=can:தெரியும்@skill-or-possibility(தெரியும்,முடியும்) .
      not: நீந்தத் > நீந்துகிறேன் / நீந்து / நீந்தும் @verb-form-before(தெரியும்,INFINITIVE)
    being-able.2:
      say: E உமருக்கு=omar+DATIVE | O கிட்டார்=guitar | V வாசிக்கத்=play-music+INFINITIVE | Vb தெரியும்=can:தெரியும்@ability-with(தெரியும்) .
      also: O E V Vb
      not: உமருக்கு > உமர் / உமரை / உமரின் @experiencer-case(DATIVE)
    being-able.3:
      say: E [ உனக்கு=you+DATIVE ] | V நடனமாடத்=dance+INFINITIVE | Vb தெரியுமா=can:தெரியும்+QUESTION@ability-with(தெரியும்) ?
    being-able.4:
      say: E [ என்=my ] அப்பாவுக்குப்=father+DATIVE | V பாடத்=sing+INFINITIVE | Vb தெரியாது=can:தெரியும்+not@negative-in-verb .
    being-able.5:
      say: E எங்களால்=we+by@verb-takes-case(முடியும்,INSTRUMENTAL) | T நாளை=tomorrow | V வர=come+INFINITIVE | Vb முடியும்=can@skill-or-possibility(தெரியும்,முடியும்) .
      also: T E V Vb
      not: வர முடியும் > வருகிறோம் முடியும் / வா முடியும் @verb-form-before(முடியும்,INFINITIVE) / வர தெரியும் @skill-or-possibility(தெரியும்,முடியும்)
    how-often.1:
      say: S லியோ=leo | T அடிக்கடி=often | V பயணம்_செய்கிறான்=travel .
      also: T S V
    how-often.2:
      say: S [ நான்=i ] | T ஒவ்வொரு=every நாளும்=day@fixed-pair(ஒவ்வொரு,-உம்) | V படிக்கிறேன்=read .
      also: T S V
      not: ஒவ்வொரு நாளும் > நாளும் ஒவ்வொரு @word-before-noun(ஒவ்வொரு) / ஒவ்வொரு நாட்கள் / ஒவ்வொரு நாளின் @fixed-pair(ஒவ்வொரு,-உம்)
    how-often.3:
      say: S [ நாங்கள்=we ] | T சில_சமயம்=sometimes | O பழைய=old திரைப்படங்கள்=movie+PLURAL | V பார்ப்போம்=watch@present-for-habit .
      also: (S T O) V
      not: பார்ப்போம் > பார்ப்பேன் / பார்ப்பார்கள் / பார்க்கும் @verb-agrees
    how-often.4:
      say: S [ அவர்=she:அவர்@honorific-form(அவர்) ] | T எப்போதும்=always | P காரில்=car+in | O இசை=music | V கேட்பார்=listen@present-for-habit .
      also: (S T P O) V
    how-often.5:
      say: S [ அவர்கள்=they ] | T வாரத்துக்கு=week+DATIVE@time-case(DATIVE) ஒருமுறை=once | O டென்னிஸ்=tennis | V விளையாடுகிறார்கள்=play .
      also: (S T O) V
      not: வாரத்துக்கு > வாரத்தை / வாரத்தால் / வாரத்துடன் @time-case(DATIVE)
    story.1:
      say: S நீனா=nina | T அடிக்கடி=often | P ஆற்றுக்குப்=river+to | V போகிறாள்=go , | L2 ஆனால்=but | E2 அவளுக்கு=she+DATIVE | V2 நீந்தத்=swim தெரியாது=can:தெரியும்+not .
      clauses: 2=main
    story.2:
      say: S திரு._சில்வா=mr-silva | T தினமும்=every:தினமும் காலையில்=morning+in | P அங்கே=there | V நீந்துகிறார்=swim .
    story.3:
      say: S நீங்கள்=you:நீங்கள் | R எனக்குக்=i+to | V கற்றுத்தர=teach முடியுமா=can+QUESTION ?
    story.4:
      say: X சரி=yes:சரி , | L ஆனால்=but | E எனக்கும்=i+also | S உதவி=help-noun | V தேவை=need ; | E2 எனக்குப்=i+DATIVE | O2 புகைப்படம்=photo | V2 அனுப்பத்=send தெரியாது=can:தெரியும்+not .
      clauses: 2=main
    story.5:
      say: S அவர்கள்=they | T ஒவ்வொரு=every சனிக்கிழமையும்=saturday | M சேர்ந்து=together | V பயிற்சி_செய்கிறார்கள்=practice-verb .
    story.6:
      say: T இப்போது=now | E நீனாவுக்கு=nina+DATIVE | V நீந்தத்=swim தெரியும்=can:தெரியும் .
    story.7:
      say: S திரு._சில்வாவும்=mr-silva+and | T தினமும்=every+day:தினம் | O தன்=his:தன் பூனையின்=cat+of இருபது=twenty புகைப்படங்களை=photo+PLURAL | V அனுப்புகிறார்=send !
  questions:
    - நீனாவும் திரு. சில்வாவும் எப்போதெல்லாம் சேர்ந்து பயிற்சி செய்கிறார்கள்? | ஒவ்வொரு சனிக்கிழமையும். | தினமும் காலையில். | ஒவ்வொரு ஞாயிற்றுக்கிழமையும்.
    - திரு. சில்வாவின் புகைப்படங்களில் இருப்பது என்ன? | அவருடைய பூனை. | அவருடைய தோட்டம். | ஆறு.
