first-sentences:
  title: ಮೊದಲ ವಾಕ್ಯಗಳು
  patterns:
    who-does-what:
      name: ಯಾರು ಏನು ಮಾಡುತ್ತಾರೆ
      shape: S O V
      notes: verb-last verb-agrees verb-agrees-gender
      forms:
        - ನಾನು → ಕುಡಿಯುತ್ತೇನೆ
        - ಅವನು → ಕುಡಿಯುತ್ತಾನೆ
        - ಅವಳು → ಕುಡಿಯುತ್ತಾಳೆ
        - ಅವರು → ಕುಡಿಯುತ್ತಾರೆ
    who-someone-is:
      name: ಒಬ್ಬರು ಯಾರು ಎಂದು ಹೇಳುವುದು
      shape: S C
      notes: no-verb-be subject-before-complement
  sentences:
    who-does-what.1:
      say: S ಮಿಯಾ=mia | O ಚಹಾ=tea | V ಕುಡಿಯುತ್ತಾಳೆ=drink@verb-agrees-gender .
      also: O S V
      not: ಕುಡಿಯುತ್ತಾಳೆ > ಕುಡಿಯುತ್ತೇನೆ / ಕುಡಿಯುತ್ತೇವೆ @verb-agrees / ಕುಡಿಯುತ್ತದೆ @verb-agrees-gender
    who-does-what.2:
      say: S [ ನಾನು=i ] | O ಇಂಗ್ಲಿಷ್=english | V ಮಾತನಾಡುತ್ತೇನೆ=speak@verb-agrees .
      also: O S V
      not: ಮಾತನಾಡುತ್ತೇನೆ > ಮಾತನಾಡುತ್ತಾನೆ / ಮಾತನಾಡುತ್ತಾಳೆ / ಮಾತನಾಡು @verb-agrees
    who-does-what.3:
      say: E [ ನಮಗೆ=we+DATIVE@experiencer-case(DATIVE) ] | S [ ಒಂದು=INDEFINITE ] ಟ್ಯಾಕ್ಸಿ=taxi | V ಬೇಕು=need@word-never-changes(ಬೇಕು) .
      also: S E V
      not: ನಮಗೆ > ನಾವು / ನಮ್ಮನ್ನು / ನಮ್ಮಿಂದ @experiencer-case(DATIVE)
    who-does-what.4:
      say: S ಒಮರ್=omar | O ಬ್ರೆಡ್=bread | V ಖರೀದಿಸುತ್ತಾನೆ=buy@verb-agrees-gender .
      also: O S V
      not: ಖರೀದಿಸುತ್ತಾನೆ > ಖರೀದಿಸುತ್ತೇನೆ / ಖರೀದಿಸುತ್ತೇವೆ @verb-agrees / ಖರೀದಿಸುತ್ತದೆ @verb-agrees-gender
    who-does-what.5:
      say: S ಮಕ್ಕಳು=child+PLURAL | O ಸೇಬು=apple | V ತಿನ್ನುತ್ತಾರೆ=eat@verb-agrees .
      also: O S V
    who-someone-is.1:
      say: S ಸಾರಾ=sara | C [ ಒಬ್ಬ=INDEFINITE ] ವೈದ್ಯೆ=doctor+FEMININE .
      not: ಒಬ್ಬ ವೈದ್ಯೆ > ಒಬ್ಬ ವೈದ್ಯೆ ಇದೆ / ಇದೆ ಒಬ್ಬ ವೈದ್ಯೆ @no-verb-be / ವೈದ್ಯೆ ಒಬ್ಬ @word-before-noun(ಒಬ್ಬ)
      notes: no-verb-be
    who-someone-is.2:
      say: S ನಾನು=i | C [ ಒಬ್ಬ=INDEFINITE ] ವಿದ್ಯಾರ್ಥಿನಿ=student+FEMININE@form-matches-speaker .
      not: ನಾನು > ನನಗೆ / ನನ್ನನ್ನು @subject-case(NOMINATIVE) / ನಾನು ಇದೆ @no-verb-be
      notes: no-verb-be
    who-someone-is.3:
      say: S ಅವನು=he | C [ ಒಬ್ಬ=INDEFINITE ] ಶಿಕ್ಷಕ=teacher .
      not: ಶಿಕ್ಷಕ > ಶಿಕ್ಷಕಿ @form-needed(MASCULINE) / ಶಿಕ್ಷಕ ಇದೆ @no-verb-be / ಶಿಕ್ಷಕನನ್ನು @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.4:
      say: S ನಾವು=we | C ನೆರೆಯವರು=neighbor .
      not: ನಾವು > ನಮಗೆ / ನಮ್ಮನ್ನು @subject-case(NOMINATIVE) / ನಾವು ಇದೆ @no-verb-be
      notes: no-verb-be
    who-someone-is.5:
      say: S ನೀನು=you | C [ ಒಬ್ಬ=INDEFINITE ] ಕಲಾವಿದೆ=artist+FEMININE@form-matches-listener !
      also: ಕಲಾವಿದೆ ನೀನು!
      notes: no-verb-be
    story.1:
      say: S ಟಾಮ್=tom ಮತ್ತು=and ಮಿಯಾ=mia | C ನೆರೆಯವರು=neighbor .
    story.2:
      say: S ಟಾಮ್=tom | O ಮೀನು=fish | V ಬೇಯಿಸುತ್ತಾನೆ=cook:ಬೇಯಿಸು .
    story.3:
      say: S ಮಿಯಾ=mia | O ಕಿಟಕಿ=window | V ತೆರೆಯುತ್ತಾಳೆ=open .
    story.4:
      say: S ಒಂದು=INDEFINITE ಬೆಕ್ಕು=cat | O ಮೀನನ್ನು=fish+ACCUSATIVE@specific-object-marked | V ಕದಿಯುತ್ತದೆ=steal !
    story.5:
      say: S ಟಾಮ್=tom ಮತ್ತು=and ಮಿಯಾ=mia | V ನಗುತ್ತಾರೆ=laugh .
    story.6:
      say: S ಅವರು=they | O ಬ್ರೆಡ್=bread | V ತಿನ್ನುತ್ತಾರೆ=eat .
    story.7:
      say: T ಈಗ=now | S ಅವರು=they | C ಸ್ನೇಹಿತರು=friend+PLURAL .
  questions:
    - ಕಿಟಕಿಯನ್ನು ಯಾರು ತೆರೆಯುತ್ತಾರೆ? | ಮಿಯಾ. | ಟಾಮ್. | ಬೆಕ್ಕು.
    - ಟಾಮ್ ಮತ್ತು ಮಿಯಾ ಏನು ತಿನ್ನುತ್ತಾರೆ? | ಬ್ರೆಡ್. | ಮೀನು. | ಸೇಬು.

daily-life:
  title: ದಿನಚರಿ
  patterns:
    saying-when:
      name: ಯಾವಾಗ ಎಂದು ಹೇಳುವುದು
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb present-for-habit
      forms:
        - ಒಂಬತ್ತು ಗಂಟೆ → ಒಂಬತ್ತು ಗಂಟೆಗೆ
        - ಭಾನುವಾರ → ಪ್ರತಿ ಭಾನುವಾರ
    saying-where:
      name: ಎಲ್ಲಿ ಎಂದು ಹೇಳುವುದು
      shape:
        - S P+ಅಲ್ಲಿ V
        - S P+ಅ ಮೇಲೆ V
      notes: location-case(LOCATIVE) postposition-takes-case(ಮೇಲೆ,GENITIVE) be-for-state(ಇರು)
      forms:
        - ಮನೆ → ಮನೆಯಲ್ಲಿ
        - ತೋಟ → ತೋಟದಲ್ಲಿ
        - ಮೇಜು → ಮೇಜಿನ ಮೇಲೆ
        - ನದಿ → ನದಿಯ ಹತ್ತಿರ
  sentences:
    saying-when.1:
      say: S ನೀನಾ=nina | T ಬೆಳಿಗ್ಗೆ=morning | V ಓಡುತ್ತಾಳೆ=run@present-for-habit .
      also: T S V
    saying-when.2:
      say: S [ ನಾನು=i ] | T ಇಂದು=today | V ಕೆಲಸ_ಮಾಡುತ್ತೇನೆ=work@light-verb(ಮಾಡು) .
      also: T S V
      not: ಇಂದು > ಇಂದಿನಲ್ಲಿ / ಇಂದನ್ನು @word-never-changes(ಇಂದು) / ಇಂದು ಇದೆ @word-not-needed(ಇದೆ)
    saying-when.3:
      say: S ಬ್ಯಾಂಕ್=bank | T ಒಂಬತ್ತು=nine ಗಂಟೆಗೆ=oclock+at@time-case(DATIVE) | V ತೆರೆಯುತ್ತದೆ=open .
      also: T S V
      not: ಒಂಬತ್ತು ಗಂಟೆಗೆ > ಒಂಬತ್ತು ಗಂಟೆಯ / ಒಂಬತ್ತು ಗಂಟೆಯನ್ನು @time-case(DATIVE) / ಗಂಟೆಗೆ ಒಂಬತ್ತು @word-before-noun(ಒಂಬತ್ತು)
    saying-when.4:
      say: S [ ನಾವು=we ] | T [ ಪ್ರತಿ=every@word-before-noun(ಪ್ರತಿ) ] ಭಾನುವಾರ=sunday | O ಫುಟ್ಬಾಲ್=soccer | V ಆಡುತ್ತೇವೆ=play .
      also: (S T O) V
      not: ಪ್ರತಿ ಭಾನುವಾರ > ಭಾನುವಾರ ಪ್ರತಿ @word-before-noun(ಪ್ರತಿ) / ಭಾನುವಾರ ಮೇಲೆ / ಮೇಲೆ ಭಾನುವಾರ @word-not-needed(ಮೇಲೆ)
    saying-when.5:
      say: S [ ಅವನು=he ] | T ರಾತ್ರಿ=night | V ಬರೆಯುತ್ತಾನೆ=write@present-for-habit .
      also: T S V
    saying-where.1:
      say: S ಸಾರಾ=sara | P ಆಸ್ಪತ್ರೆಯಲ್ಲಿ=hospital+at@location-case(LOCATIVE) | V ಕೆಲಸ_ಮಾಡುತ್ತಾಳೆ=work .
      also: P S V
      not: ಆಸ್ಪತ್ರೆಯಲ್ಲಿ > ಆಸ್ಪತ್ರೆಯನ್ನು @location-case(LOCATIVE) / ಆಸ್ಪತ್ರೆದಲ್ಲಿ / ಆಸ್ಪತ್ರೆಅಲ್ಲಿ @form-by-previous-sound(-ಯಲ್ಲಿ)
    saying-where.2:
      say: S [ ನಾನು=i ] | P ನದಿಯ=river+GENITIVE ಹತ್ತಿರ=near@postposition-takes-case(ಹತ್ತಿರ,GENITIVE) | V ವಾಸಿಸುತ್ತೇನೆ=live .
      also: P S V
      not: ನದಿಯ ಹತ್ತಿರ > ಹತ್ತಿರ ನದಿಯ / ನದಿಯನ್ನು ಹತ್ತಿರ / ನದಿಯಲ್ಲಿ ಹತ್ತಿರ @postposition-takes-case(ಹತ್ತಿರ,GENITIVE)
    saying-where.3:
      say: S ಕೀಲಿಗಳು=key+PLURAL | P ಮೇಜಿನ=table+GENITIVE ಮೇಲೆ=on@postposition-takes-case(ಮೇಲೆ,GENITIVE) | V ಇವೆ=be .
      also: P S V
      not: ಮೇಜಿನ ಮೇಲೆ > ಮೇಲೆ ಮೇಜಿನ / ಮೇಜನ್ನು ಮೇಲೆ / ಮೇಜಿಗೆ ಮೇಲೆ @postposition-takes-case(ಮೇಲೆ,GENITIVE)
    saying-where.4:
      say: S ಬೆಕ್ಕು=cat | P ಮಂಚದ=bed+GENITIVE ಕೆಳಗೆ=under@postposition-takes-case(ಕೆಳಗೆ,GENITIVE) | V ಮಲಗುತ್ತದೆ=sleep .
      also: P S V
    saying-where.5:
      say: S [ ನಾವು=we ] | P ಮನೆಯಲ್ಲಿ=home+at@location-case(LOCATIVE) | V ಇದ್ದೇವೆ=be .
      also: P S V
      not: ಮನೆಯಲ್ಲಿ > ಮನೆ / ಮನೆಗೆ / ಮನೆಯನ್ನು @location-case(LOCATIVE)
    story.1:
      say: S ಒಮರ್=omar | P ಶಾಲೆಯಲ್ಲಿ=school+at | V ಕೆಲಸ_ಮಾಡುತ್ತಾನೆ=work .
    story.2:
      say: T ಇಂದು=today | S ಅವನು=he | Tb ತಡವಾಗಿ=late-adv | V ಏಳುತ್ತಾನೆ=wake-up .
    story.3:
      say: S ಅವನು=he | P ಬಸ್ಸಿನಲ್ಲಿ=bus+in | O ತಿಂಡಿ=breakfast | V ತಿನ್ನುತ್ತಾನೆ=eat .
    story.4:
      say: T ಎಂಟು=eight ಗಂಟೆಗೆ=oclock+at | S ಅವನು=he | P ತರಗತಿಯಲ್ಲಿ=classroom+in | V ಇರುತ್ತಾನೆ=be .
    story.5:
      say: L ಆದರೆ=but | S ಮಕ್ಕಳು=child+PLURAL | P ಅಲ್ಲಿ=there | V ಇಲ್ಲ=be+not .
    story.6:
      say: T ಒಂಬತ್ತು=nine ಗಂಟೆಗೆ=oclock+at | S ಸಾರಾ=sara | V ಫೋನ್_ಮಾಡುತ್ತಾಳೆ=call .
    story.7:
      say: X ಒಮರ್=omar , | S ಇಂದು=today | C ರಜೆ=holiday !
  questions:
    - ಒಮರ್ ಎಲ್ಲಿ ತಿಂಡಿ ತಿನ್ನುತ್ತಾನೆ? | ಬಸ್ಸಿನಲ್ಲಿ. | ಮನೆಯಲ್ಲಿ. | ಶಾಲೆಯಲ್ಲಿ.
    - ಸಾರಾ ಯಾವಾಗ ಫೋನ್ ಮಾಡುತ್ತಾಳೆ? | ಒಂಬತ್ತು ಗಂಟೆಗೆ. | ಎಂಟು ಗಂಟೆಗೆ. | ರಾತ್ರಿ.

yes-and-no:
  title: ಹೌದು ಮತ್ತು ಇಲ್ಲ
  patterns:
    saying-no:
      name: ಇಲ್ಲ ಎನ್ನುವುದು
      shape:
        - S O V+ಉವುದಿಲ್ಲ
        - S C ಅಲ್ಲ
        - S P ಇಲ್ಲ
      notes: negative-in-verb negation-with(ಅಲ್ಲ) absence-with(ಇಲ್ಲ)
      forms:
        - ತಿನ್ನು → ತಿನ್ನುವುದಿಲ್ಲ
        - ಕುಡಿ → ಕುಡಿಯುವುದಿಲ್ಲ
        - ಇದೆ → ಇಲ್ಲ
    yes-no-questions:
      name: ಹೌದೋ ಅಲ್ಲವೋ ಎಂದು ಕೇಳುವುದು
      shape:
        - S O V+ಆ ?
        - S O V+ಏ ?
      notes: question-with(-ಆ) question-with(-ಏ)
      forms:
        - ಮಾತನಾಡುತ್ತೀರಿ → ಮಾತನಾಡುತ್ತೀರಾ
        - ಬೇಕು → ಬೇಕಾ, ಬೇಕೇ
        - ಇದೆ → ಇದೆಯಾ, ಇದೆಯೇ
  sentences:
    saying-no.1:
      say: S [ ನಾನು=i ] | O ಮಾಂಸ=meat | V ತಿನ್ನುವುದಿಲ್ಲ=eat+not@negative-in-verb .
      also: O S V
      not: ತಿನ್ನುವುದಿಲ್ಲ > ತಿನ್ನುತ್ತೇನೆ ಇಲ್ಲ / ಇಲ್ಲ ತಿನ್ನುತ್ತೇನೆ / ತಿನ್ನು ಇಲ್ಲ @negative-in-verb
    saying-no.2:
      say: S ಮಿಯಾ=mia | O ಕಾಫಿ=coffee | V ಕುಡಿಯುವುದಿಲ್ಲ=drink+not@negative-in-verb .
      also: O S V
      not: ಕುಡಿಯುವುದಿಲ್ಲ > ಕುಡಿಯುತ್ತಾಳೆ ಇಲ್ಲ / ಇಲ್ಲ ಕುಡಿಯುತ್ತಾಳೆ / ಕುಡಿ ಅಲ್ಲ @negative-in-verb
    saying-no.3:
      say: X ಕ್ಷಮಿಸಿ=sorry , | E [ ನನಗೆ=i+DATIVE@experiencer-case(DATIVE) ] | V ಅರ್ಥವಾಗುತ್ತಿಲ್ಲ=understand+not+PROGRESSIVE@negative-in-verb .
      also: E V , X
    saying-no.4:
      say: S ನಾವು=we | C ಪ್ರವಾಸಿಗರು=tourist+PLURAL | V ಅಲ್ಲ=be+not:ಅಲ್ಲ@negation-with(ಅಲ್ಲ) .
      not: ಪ್ರವಾಸಿಗರು ಅಲ್ಲ > ಪ್ರವಾಸಿಗರು ಇಲ್ಲ @word-for-this-sense(ಅಲ್ಲ,ಇಲ್ಲ) / ಪ್ರವಾಸಿಗರು ಬೇಡ / ಇಲ್ಲ ಪ್ರವಾಸಿಗರು @negation-with(ಅಲ್ಲ)
    saying-no.5:
      say: S ಫೋನ್=phone | P ಚೀಲದಲ್ಲಿ=bag+in | V ಇಲ್ಲ=be+not@absence-with(ಇಲ್ಲ) .
      also: P S V
      not: ಇಲ್ಲ > ಅಲ್ಲ @word-for-this-sense(ಇಲ್ಲ,ಅಲ್ಲ) / ಇದೆ ಇಲ್ಲ / ಇಲ್ಲ ಇದೆ @negative-verb(ಇಲ್ಲ)
    yes-no-questions.1:
      say: S [ ನೀವು=you:ನೀವು+POLITE@polite-you(ನೀವು) ] | O ಇಂಗ್ಲಿಷ್=english | V ಮಾತನಾಡುತ್ತೀರಾ=speak+QUESTION@question-with(-ಆ) ?
      also: O (S V)
      not: ಮಾತನಾಡುತ್ತೀರಾ > ಮಾತನಾಡುತ್ತೀಯಾ @form-matches-listener / ಮಾತನಾಡುತ್ತೇನಾ / ಮಾತನಾಡುತ್ತಾನಾ @verb-agrees
    yes-no-questions.2:
      say: E [ ನಿನಗೆ=you+DATIVE ] | S ಸಹಾಯ=help-noun | V ಬೇಕಾ=need+QUESTION@question-with(-ಆ) ?
      also: S (E V)
      not: ನಿನಗೆ > ನೀನು / ನಿನ್ನನ್ನು / ನಿನ್ನಲ್ಲಿ @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: S ರೈಲು=train | P ಇಲ್ಲಿ=here | V ನಿಲ್ಲುತ್ತದೆಯೇ=stop+QUESTION@question-with(-ಏ) ?
      also: P S V
      not: ನಿಲ್ಲುತ್ತದೆಯೇ > ನಿಲ್ಲುತ್ತದೆ @question-with(-ಏ) / ನಿಲ್ಲುತ್ತಾನೆಯೇ / ನಿಲ್ಲುತ್ತೀರಾ @verb-agrees
    yes-no-questions.4:
      say: S ಲಿಯೋ=leo | P ಹೋಟೆಲಿನಲ್ಲಿ=hotel+at | V ಇದ್ದಾನೆಯೇ=be+QUESTION@question-with(-ಏ) ?
      also: P S V
      not: ಇದ್ದಾನೆಯೇ > ಇದ್ದಾನೆ @question-with(-ಏ) / ಇದೆಯೇ / ಇವೆಯೇ @verb-agrees
    yes-no-questions.5:
      say: E ಅವರಿಗೆ=they+DATIVE@experiencer-case(DATIVE) | S ವಿಳಾಸ=address | V ಗೊತ್ತೇ=know+QUESTION@question-with(-ಏ) ?
      also: S E V
    story.1:
      say: S ಬೆಕ್ಕು=cat | V ತಿನ್ನುವುದಿಲ್ಲ=eat+not , | L2 ಹಾಗಾಗಿ=so>and | S2 ಸಿಲ್ವಾ_ಅವರು=mr-silva@honorific-form(ಅವರು) | R2 ಸಾರಾಗೆ=sara+to | V2 ಫೋನ್_ಮಾಡುತ್ತಾರೆ=call+HONORIFIC .
      clauses: 2=main
    story.2:
      say: E ಬೆಕ್ಕಿಗೆ=cat+DATIVE | S ಔಷಧಿ=medicine | V ಬೇಕೇ=need+QUESTION ?
    story.3:
      say: X ಕ್ಷಮಿಸಿ=sorry , | E ನನಗೆ=i+DATIVE | V ಗೊತ್ತಿಲ್ಲ=know+not .
    story.4:
      say: T ಸಂಜೆ=evening | S ಸಾರಾ=sara | P ತೋಟದಲ್ಲಿ=garden+in | O ಟಾಮ್=tom ಮತ್ತು=and ಬೆಕ್ಕನ್ನು=cat+ACCUSATIVE | V ನೋಡುತ್ತಾಳೆ=see .
    story.5:
      say: X ಟಾಮ್=tom , | S ನೀನು=you | R ಬೆಕ್ಕಿಗೆ=cat+to | V ಊಟ_ಹಾಕುತ್ತೀಯಾ=feed+QUESTION ?
    story.6:
      say: X ಹೌದು=yes , | S ಮಿಯಾ=mia ಕೂಡ=also | R ಬೆಕ್ಕಿಗೆ=cat+to | V ಊಟ_ಹಾಕುತ್ತಾಳೆ=feed .
    story.7:
      say: X ಸಿಲ್ವಾ_ಅವರೇ=mr-silva+VOCATIVE@address-form , | E ಬೆಕ್ಕಿಗೆ=cat+DATIVE | S ವೈದ್ಯರು=doctor | V ಬೇಕಿಲ್ಲ=need+not !
  questions:
    - ಸಾರಾ ಬೆಕ್ಕನ್ನು ಎಲ್ಲಿ ನೋಡುತ್ತಾಳೆ? | ತೋಟದಲ್ಲಿ. | ಮಂಚದ ಕೆಳಗೆ. | ನದಿಯ ಹತ್ತಿರ.
    - ಬೆಕ್ಕಿಗೆ ಯಾರು ಊಟ ಹಾಕುತ್ತಾರೆ? | ಟಾಮ್ ಮತ್ತು ಮಿಯಾ. | ಸಾರಾ ಮತ್ತು ಒಮರ್. | ಲಿಯೋ ಮತ್ತು ನೀನಾ.

family:
  title: ಕುಟುಂಬ
  patterns:
    having-something:
      name: ನಿಮ್ಮ ಬಳಿ ಏನಿದೆ ಎಂದು ಹೇಳುವುದು
      shape:
        - E ಬಳಿ S ಇದೆ
        - E+ಗೆ S ಇದ್ದಾರೆ
      notes: have-as-existence(ಇರು) experiencer-first verb-agrees
      forms:
        - ಕಾರು → ನನ್ನ ಬಳಿ ಕಾರು ಇದೆ
        - ಅಣ್ಣ → ನನಗೆ ಅಣ್ಣ ಇದ್ದಾನೆ
        - ಮಗಳು → ನನಗೆ ಮಗಳು ಇದ್ದಾಳೆ
    whose-it-is:
      name: ಯಾರದು ಎಂದು ಹೇಳುವುದು
      shape: S ನನ್ನ C
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - ನಾನು → ನನ್ನ
        - ನೀನು → ನಿನ್ನ
        - ನಾವು → ನಮ್ಮ
        - ಅವಳು → ಅವಳ
        - ಸಾರಾ → ಸಾರಾಳ
  sentences:
    having-something.1:
      say: E ಟಾಮ್=tom ಬಳಿ=near:ಬಳಿ>with | S [ ಒಂದು=INDEFINITE ] ನಾಯಿ=dog | V ಇದೆ=be>have@have-as-existence(ಇದೆ) .
      also: S E V
      not: ಟಾಮ್ ಬಳಿ > ಟಾಮ್ / ಟಾಮ್‌ನನ್ನು @have-as-existence(ಇದೆ) / ಬಳಿ ಟಾಮ್ @word-after-noun(ಬಳಿ)
    having-something.2:
      say: E ನನಗೆ=i+DATIVE@experiencer-case(DATIVE) | S [ ಒಬ್ಬ=INDEFINITE ] ಅಣ್ಣ=older-brother | V ಇದ್ದಾನೆ=be>have@have-as-existence(ಇರು) .
      also: S E V
      not: ನನಗೆ > ನಾನು / ನನ್ನನ್ನು / ನನ್ನಿಂದ @experiencer-case(DATIVE)
    having-something.3:
      say: E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | S ಮಕ್ಕಳು=child+PLURAL | V ಇದ್ದಾರೆಯೇ=be+QUESTION>have@have-as-existence(ಇರು) ?
      also: S (E V)
      not: ನಿಮಗೆ > ನೀವು / ನಿಮ್ಮನ್ನು @experiencer-case(DATIVE) / ನಿನಗೆ @polite-you(ನಿಮಗೆ)
    having-something.4:
      say: E ಅವರಿಗೆ=they+DATIVE | S [ ಒಬ್ಬ=INDEFINITE ] ಮಗಳು=daughter | V ಇದ್ದಾಳೆ=be>have@have-as-existence(ಇರು) .
      also: S E V
      not: ಇದ್ದಾಳೆ > ಇದ್ದಾನೆ / ಇದೆ / ಇವೆ @word-agrees-with(ಇದ್ದಾಳೆ,ಮಗಳು)
    having-something.5:
      say: E ನಮ್ಮ=we+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S ಕಾರು=car | V ಇಲ್ಲ=be+not>have+not@absence-with(ಇಲ್ಲ) .
      also: S E V
    whose-it-is.1:
      say: S ಇದು=this:ಇದು | C ನನ್ನ=my@owner-before-thing ಕುಟುಂಬ=family .
      also: C S
      not: ನನ್ನ ಕುಟುಂಬ > ಕುಟುಂಬ ನನ್ನ @owner-before-thing / ನಾನು ಕುಟುಂಬ / ನನ್ನನ್ನು ಕುಟುಂಬ @owner-case(GENITIVE)
      notes: no-verb-be
    whose-it-is.2:
      say: S ಒಮರ್=omar | C ಸಾರಾಳ=sara+GENITIVE@owner-case(GENITIVE) ಗಂಡ=husband .
      also: C S
      not: ಸಾರಾಳ ಗಂಡ > ಗಂಡ ಸಾರಾಳ @owner-before-thing / ಸಾರಾಳನ್ನು ಗಂಡ / ಸಾರಾಳಿಂದ ಗಂಡ @owner-case(GENITIVE)
    whose-it-is.3:
      say: S ಇದು=this:ಇದು | C ನಿನ್ನ=your@owner-before-thing ಛತ್ರಿಯಾ=umbrella+QUESTION@question-with(-ಆ) ?
      also: C S
      not: ನಿನ್ನ > ನೀನು / ನಿನ್ನನ್ನು / ನಿನ್ನಲ್ಲಿ @owner-case(GENITIVE)
    whose-it-is.4:
      say: S ಅವಳ=her@owner-before-thing ತಾಯಿ=mother | C ನರ್ಸ್=nurse .
      notes: no-verb-be
    whose-it-is.5:
      say: E ನಮ್ಮ=our@owner-before-thing ತಂದೆತಾಯಿಗೆ=parent+DATIVE | S [ ಒಂದು=INDEFINITE ] ಜಮೀನು=farm | V ಇದೆ=be>have .
      also: S E V
    story.1:
      say: E ಮಿಯಾಗೆ=mia+DATIVE | P ಸಿಲ್ವಾ_ಅವರ=mr-silva+GENITIVE ಪುಸ್ತಕದಲ್ಲಿ=book+in | S ಒಂದು=INDEFINITE ಫೋಟೋ=photo | V ಸಿಗುತ್ತದೆ=find .
    story.2:
      say: P ಫೋಟೋದಲ್ಲಿ=photo+in | S ಒಬ್ಬ=INDEFINITE ಯುವಕ=young+man:ಯುವಕ | Pb ಬೈಕಿನ=motorcycle+GENITIVE ಮೇಲೆ=on | V ಇದ್ದಾನೆ=be .
    story.3:
      say: S ಇವರು=this:ಇವರು | C ನಿಮ್ಮ=your:ನಿಮ್ಮ ಮಗನಾ=son+QUESTION ?
    story.4:
      say: X ಅಲ್ಲ=no:ಅಲ್ಲ , | S ಅದು=that:ಅದು | C ನಾನೇ=i+EMPHASIS !
    story.5:
      say: S ಬೈಕ್=motorcycle | P ನನ್ನ=my ಗ್ಯಾರೇಜಿನಲ್ಲಿ=garage+in | V ಇದೆ=be , | S2 ಕೀಲಿ=key | E2 ನನ್ನ=i+GENITIVE ಬಳಿ=near:ಬಳಿ>with | V2 ಇದೆ=be>have .
      clauses: 2=main
    story.6:
      say: T ಇಂದು=today | E ನಿಮಗೆ=you:ನೀವು+DATIVE | S ಸಮಯ=time | V ಇದೆಯೇ=be+QUESTION>have ?
    story.7:
      say: T ಮಧ್ಯಾಹ್ನ=afternoon | S ನೆರೆಯವರು=neighbor | O ಮಿಯಾ=mia ಮತ್ತು=and ಸಿಲ್ವಾ_ಅವರನ್ನು=mr-silva+ACCUSATIVE | P ಬೈಕಿನ=motorcycle+GENITIVE ಮೇಲೆ=on | V ನೋಡುತ್ತಾರೆ=see !
  questions:
    - ಮಿಯಾಗೆ ಫೋಟೋ ಎಲ್ಲಿ ಸಿಗುತ್ತದೆ? | ಪುಸ್ತಕದಲ್ಲಿ. | ಚೀಲದಲ್ಲಿ. | ಗ್ಯಾರೇಜಿನಲ್ಲಿ.
    - ಫೋಟೋದಲ್ಲಿರುವ ಯುವಕ ಯಾರು? | ಸಿಲ್ವಾ ಅವರು. | ಸಿಲ್ವಾ ಅವರ ಮಗ. | ಸಾರಾಳ ಗಂಡ.

at-home:
  title: ಮನೆಯಲ್ಲಿ
  patterns:
    describing-things:
      name: ಹೇಗಿದೆ ಎಂದು ಹೇಳುವುದು
      shape: S C+ಆಗಿದೆ
      notes: be-for-state(-ಆಗಿದೆ) contraction(ಸುಂದರವಾಗಿ,ಇದೆ)
      forms:
        - ಸುಂದರ → ಸುಂದರವಾಗಿದೆ
        - ಚಿಕ್ಕ → ಚಿಕ್ಕದಾಗಿದೆ
        - ತಣ್ಣನೆಯ → ತಣ್ಣಗಿದೆ
    what-is-there:
      name: ಎಲ್ಲಿ ಏನಿದೆ ಎಂದು ಹೇಳುವುದು
      shape:
        - P S ಇದೆ
        - P S ಇಲ್ಲ
      notes: existence-with(ಇದೆ) absence-with(ಇಲ್ಲ) place-first
      forms: ಮರ ಇದೆ → ಮರಗಳು ಇವೆ
  sentences:
    describing-things.1:
      say: S ಅಡುಗೆಮನೆ=kitchen | C ಚಿಕ್ಕದಾಗಿದೆ=small+be@be-for-state(-ಆಗಿದೆ) .
      not: ಚಿಕ್ಕದಾಗಿದೆ > ಚಿಕ್ಕ @form-of-word(ಚಿಕ್ಕ,ಚಿಕ್ಕದಾಗಿದೆ) / ಚಿಕ್ಕದಾಗಿವೆ / ಚಿಕ್ಕದಾಗಿದ್ದಾನೆ @verb-agrees
    describing-things.2:
      say: S ನೀರು=water | C ತಣ್ಣಗಿದೆ=cold+be@contraction(ತಣ್ಣಗೆ,ಇದೆ) .
      not: ತಣ್ಣಗಿದೆ > ತಣ್ಣನೆಯ @form-of-word(ತಣ್ಣನೆಯ,ತಣ್ಣಗಿದೆ) / ತಣ್ಣಗಿದ್ದಾಳೆ / ತಣ್ಣಗಿದ್ದೇನೆ @verb-agrees
    describing-things.3:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ಮನೆ=house | C ಸುಂದರವಾಗಿದೆ=beautiful+be@be-for-state(-ಆಗಿದೆ) !
    describing-things.4:
      say: S ಟವೆಲ್‌ಗಳು=towel+PLURAL | C ಸ್ವಚ್ಛವಾಗಿವೆಯೇ=clean+be+QUESTION@verb-agrees ?
      not: ಸ್ವಚ್ಛವಾಗಿವೆಯೇ > ಸ್ವಚ್ಛವಾಗಿದ್ದಾರೆಯೇ / ಸ್ವಚ್ಛವಾಗಿದ್ದಾನೆಯೇ / ಸ್ವಚ್ಛವಾಗಿದ್ದೀರಾ @verb-agrees
    describing-things.5:
      say: E [ ನನಗೆ=i+DATIVE@experiencer-case(DATIVE) ] | M ತುಂಬಾ=very | V ಸುಸ್ತಾಗಿದೆ=tired+be .
      also: M V E
      not: ನನಗೆ > ನಾನು / ನನ್ನ / ನನ್ನನ್ನು @experiencer-case(DATIVE)
    what-is-there.1:
      say: P ತೋಟದಲ್ಲಿ=garden+in | S [ ಒಂದು=INDEFINITE ] ಮರ=tree | V ಇದೆ=exist@existence-with(ಇದೆ) .
      also: S P V
      not: ಇದೆ > ಇವೆ / ಇದ್ದಾನೆ / ಇದ್ದಾರೆ @verb-agrees
    what-is-there.2:
      say: P ಕಪಾಟಿನಲ್ಲಿ=shelf+in | S ಕಪ್‌ಗಳು=cup+PLURAL | V ಇವೆ=exist@existence-with(ಇವೆ) .
      also: S P V
      not: ಇವೆ > ಇದ್ದಾರೆ / ಇದ್ದೇವೆ / ಇದ್ದಾಳೆ @verb-agrees
    what-is-there.3:
      say: P ಬಚ್ಚಲುಮನೆಯಲ್ಲಿ=bathroom+in | S ಶವರ್=shower | V ಇದೆಯೇ=exist+QUESTION@existence-with(ಇದೆ) ?
      also: S P V
    what-is-there.4:
      say: P ಫ್ರಿಜ್‌ನಲ್ಲಿ=fridge+in | S ಹಾಲು=milk | V ಇಲ್ಲ=exist+not@absence-with(ಇಲ್ಲ) .
      also: S P V
      not: ಇಲ್ಲ > ಅಲ್ಲ @word-for-this-sense(ಇಲ್ಲ,ಅಲ್ಲ) / ಇದೆ ಇಲ್ಲ / ಇಲ್ಲ ಇದೆ @negative-verb(ಇಲ್ಲ)
    what-is-there.5:
      say: P ನನ್ನ=my ಕೋಣೆಯಲ್ಲಿ=room+in | S [ ಒಂದು=INDEFINITE ] ಇಲಿ=mouse | V ಇದೆ=exist@existence-with(ಇದೆ) !
      also: S P V
    story.1:
      say: S ಮಿಯಾಳ=mia+GENITIVE ಫ್ಲ್ಯಾಟ್=apartment | C ಚೆನ್ನಾಗಿದೆ=nice+be , | L2 ಆದರೆ=but | S2 ಕುರ್ಚಿಗಳು=chair+PLURAL | V2 ಇಲ್ಲ=exist+not .
      clauses: 2=main
    story.2:
      say: S ಇಂದು=today | C ಅವಳ=her ಹುಟ್ಟುಹಬ್ಬ=birthday , | S2 ಅವಳು=she | C2 ಒಬ್ಬಳೇ=alone:ಒಬ್ಬಳೇ | V2 ಇದ್ದಾಳೆ=be .
      clauses: 2=main
    story.3:
      say: T ಸಂಜೆ=evening | E ಅವಳಿಗೆ=she+DATIVE | S ಒಂದು=INDEFINITE ಸದ್ದು=noise | V ಕೇಳಿಸುತ್ತದೆ=hear .
    story.4:
      say: P ಬಾಗಿಲಲ್ಲಿ=door+at | S ಜನರು=people | V ಇದ್ದಾರೆ=exist !
    story.5:
      say: S ಅವರು=they | C ಅವಳ=her ನೆರೆಯವರು=neighbor .
    story.6:
      say: S ಟಾಮ್=tom | O ಕೇಕ್=cake | V ತರುತ್ತಾನೆ=bring , | S2 ಎಲ್ಲರೂ=everyone | O2 ಒಂದೊಂದು=one+every@doubling ಕುರ್ಚಿ=chair | V2 ತರುತ್ತಾರೆ=bring .
      clauses: 2=main
    story.7:
      say: T ಈಗ=now | S ಫ್ಲ್ಯಾಟ್=apartment | V ತುಂಬಿದೆ=full+be , | S2 ಮಿಯಾ=mia | C2 ಸಂತೋಷವಾಗಿದ್ದಾಳೆ=happy+be .
      clauses: 2=main
  questions:
    - ಬಾಗಿಲಲ್ಲಿ ಯಾರು ಇದ್ದಾರೆ? | ಮಿಯಾಳ ನೆರೆಯವರು. | ಮಿಯಾಳ ತಂದೆತಾಯಿ. | ಮಿಯಾಳ ಅಣ್ಣ.
    - ಎಲ್ಲರೂ ಏನು ತರುತ್ತಾರೆ? | ಕುರ್ಚಿ. | ಕಪ್. | ಪುಸ್ತಕ.

food:
  title: ಊಟ-ತಿಂಡಿ
  patterns:
    liking-things:
      name: ಏನು ಇಷ್ಟ ಎಂದು ಹೇಳುವುದು
      shape:
        - E+ಗೆ S ಇಷ್ಟ
        - E+ಗೆ S ಇಷ್ಟವಿಲ್ಲ
      notes: liked-thing-is-subject(ಇಷ್ಟ) experiencer-case(DATIVE)
      forms:
        - ನಾನು → ನನಗೆ
        - ನೀನು → ನಿನಗೆ
        - ನಾವು → ನಮಗೆ
        - ಮಗಳು → ಮಗಳಿಗೆ
    wanting-and-ordering:
      name: ಬೇಕಾದದ್ದನ್ನು ಕೇಳುವುದು
      shape:
        - E+ಗೆ S ಬೇಕು
        - E+ಗೆ S ಬೇಡ
        - ದಯವಿಟ್ಟು R O ಕೊಡಿ
      notes: want-with(ಬೇಕು) negative-verb(ಬೇಡ) experiencer-case(DATIVE)
      forms: ಬೇಕು → ಬೇಡ
  sentences:
    liking-things.1:
      say: E [ ನನಗೆ=i+DATIVE ] | S ಚಾಕೊಲೇಟ್=chocolate | C ಇಷ್ಟ=like:ಇಷ್ಟ@liked-thing-is-subject(ಇಷ್ಟ) .
      also: S E C
      not: ನನಗೆ > ನಾನು / ನನ್ನನ್ನು / ನನ್ನಿಂದ @experiencer-case(DATIVE)
    liking-things.2:
      say: E [ ನಿನಗೆ=you+DATIVE ] | S ಚೀಸ್=cheese | C ಇಷ್ಟವೇ=like:ಇಷ್ಟ+QUESTION@liked-thing-is-subject(ಇಷ್ಟ) ?
      also: S (E C)
    liking-things.3:
      say: E ನನ್ನ=my ಮಗಳಿಗೆ=daughter+DATIVE@experiencer-case(DATIVE) | S ತರಕಾರಿ=vegetable | C ಇಷ್ಟವಿಲ್ಲ=like:ಇಷ್ಟ+not@contraction(ಇಷ್ಟ,ಇಲ್ಲ) .
      also: S E C
      not: ಮಗಳಿಗೆ > ಮಗಳು / ಮಗಳನ್ನು / ಮಗಳಲ್ಲಿ @experiencer-case(DATIVE)
    liking-things.4:
      say: E ನಮಗೆ=we+DATIVE | S ಈ=this ರೆಸ್ಟೋರೆಂಟ್=restaurant | C ಇಷ್ಟ=like:ಇಷ್ಟ@liked-thing-is-subject(ಇಷ್ಟ) .
      also: S E C
      not: ನಮಗೆ ಈ > ನಾವು ಈ / ನಮ್ಮನ್ನು ಈ @experiencer-case(DATIVE) / ನಮಗೆ ಇದು @word-for-this-sense(ಈ,ಇದು)
    liking-things.5:
      say: E ಮಕ್ಕಳಿಗೆ=child+PLURAL+DATIVE | S ಐಸ್_ಕ್ರೀಮ್=ice-cream | C [ ತುಂಬಾ=very ] ಇಷ್ಟ=like:ಇಷ್ಟ>love@liked-thing-is-subject(ಇಷ್ಟ) .
      also: S E C
    wanting-and-ordering.1:
      say: E [ ನನಗೆ=i+DATIVE ] | S [ ಒಂದು=INDEFINITE ] ಸ್ಯಾಂಡ್‌ವಿಚ್=sandwich | V ಬೇಕು=want@want-with(ಬೇಕು) .
      also: S E V
      not: ಬೇಕು > ಬೇಕುತ್ತೇನೆ / ಬೇಕುತ್ತದೆ @word-never-changes(ಬೇಕು) / ಬೇಕು ಇದ್ದೇನೆ @word-not-needed(ಇದ್ದೇನೆ)
    wanting-and-ordering.2:
      say: E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | S ಸಕ್ಕರೆ=sugar | V ಬೇಕೇ=want+QUESTION@want-with(ಬೇಕು) ?
      also: S (E V)
      not: ನಿಮಗೆ > ನೀವು / ನಿಮ್ಮನ್ನು @experiencer-case(DATIVE) / ನಿನಗೆ @polite-you(ನಿಮಗೆ)
    wanting-and-ordering.3:
      say: E ಅವಳಿಗೆ=she+DATIVE | S ಅನ್ನ=rice | V ಬೇಡ=want+not@negative-verb(ಬೇಡ) .
      also: S E V
      not: ಬೇಡ > ಬೇಕು ಅಲ್ಲ / ಅಲ್ಲ ಬೇಕು @negative-verb(ಬೇಡ) / ಬೇಡ ಇದೆ @word-not-needed(ಇದೆ)
    wanting-and-ordering.4:
      say: X [ ದಯವಿಟ್ಟು=please@request-with(ದಯವಿಟ್ಟು) ] | R [ ನನಗೆ=i+DATIVE ] | O [ ಒಂದು=INDEFINITE ] ಸಲಾಡ್=salad | V ಕೊಡಿ=give+IMPERATIVE>want .
      also: (X R O) V / R O V , X
      not: ಕೊಡಿ > ಕೊಡು @form-matches-listener / ಕೊಡಲು / ಕೊಟ್ಟು @command-form
    wanting-and-ordering.5:
      say: X [ ದಯವಿಟ್ಟು=please@request-with(ದಯವಿಟ್ಟು) ] | R [ ನಮಗೆ=we+DATIVE ] | O ಜ್ಯೂಸ್=juice | V ಕೊಡಿ=give+IMPERATIVE>want .
      also: (X R O) V / R O V , X
    story.1:
      say: E ಸಾರಾಗೆ=sara+DATIVE | V ಹಸಿವಾಗಿದೆ=hunger+be>hungry , | E2 ಅವಳಿಗೆ=she+DATIVE | S2 ಸೂಪ್=soup | V2 ಬೇಕು=want .
      clauses: 2=main
    story.2:
      say: S ಒಮರ್=omar | V ಅಡುಗೆ_ಮಾಡುತ್ತಾನೆ=cook , | L2 ಆದರೆ=but | S2 ಅವನ=his ಸೂಪ್=soup | C2 ತುಂಬಾ=very ಉಪ್ಪಾಗಿದೆ=salty+be .
      clauses: 2=main
    story.3:
      say: E ನಿನಗೆ=you+DATIVE | S ನನ್ನ=my ಸೂಪ್=soup | V ಇಷ್ಟವಾಯಿತಾ=like:ಇಷ್ಟವಾಗು+QUESTION ?
    story.4:
      say: E ನನಗೆ=i+DATIVE | S ಬಟ್ಟಲು=bowl | V ಇಷ್ಟವಾಯಿತು=like:ಇಷ್ಟವಾಗು .
    story.5:
      say: S ಒಮರ್=omar | O2 ಸೂಪಿನ=soup+GENITIVE | V2 ರುಚಿ_ನೋಡಿ=taste-verb+CONVERB | R ರೆಸ್ಟೋರೆಂಟಿಗೆ=restaurant+to | V ಫೋನ್_ಮಾಡುತ್ತಾನೆ=call .
    story.6:
      say: X ದಯವಿಟ್ಟು=please | R ನಮಗೆ=we+DATIVE | O ಒಂದು=INDEFINITE ಪಿಜ್ಜಾ=pizza | V ಕಳುಹಿಸಿ=send+IMPERATIVE>want .
    story.7:
      say: E ಮಾಣಿಗೆ=waiter+DATIVE | S ಅವರ=their ವಿಳಾಸ=address | T ಈಗಾಗಲೇ=already | V ಗೊತ್ತು=know .
  questions:
    - ಸಾರಾಗೆ ಏನು ಇಷ್ಟವಾಯಿತು? | ಬಟ್ಟಲು. | ಸೂಪ್. | ಬ್ರೆಡ್.
    - ಒಮರ್ ಏನು ಆರ್ಡರ್ ಮಾಡುತ್ತಾನೆ? | ಪಿಜ್ಜಾ. | ಸಲಾಡ್. | ಅನ್ನ.

shopping:
  title: ಖರೀದಿ
  patterns:
    what-kind:
      name: ಎಂತಹದು ಎಂದು ಹೇಳುವುದು
      shape: E ಬಿಳಿ S V
      notes: adjective-before-noun word-never-changes(ಹೊಸ)
      forms:
        - ಅಂಗಿ → ಹೊಸ ಅಂಗಿ
        - ಅಂಗಿಗಳು → ಹೊಸ ಅಂಗಿಗಳು
    counting-and-amounts:
      name: ಎಣಿಕೆ ಮತ್ತು ಪ್ರಮಾಣ
      shape:
        - S ಮೂರು O V
        - E ಸ್ವಲ್ಪ S V
      notes: word-before-noun(ಮೂರು) word-before-noun(ಸ್ವಲ್ಪ)
      forms:
        - ಮೊಟ್ಟೆ → ಆರು ಮೊಟ್ಟೆ, ಆರು ಮೊಟ್ಟೆಗಳು
        - ನೀರು → ಎರಡು ಬಾಟಲಿ ನೀರು
  sentences:
    what-kind.1:
      say: E [ ನನಗೆ=i+DATIVE ] | S [ ಒಂದು=INDEFINITE ] ಬಿಳಿ=white@adjective-before-noun ಅಂಗಿ=shirt | V ಬೇಕು=want .
      also:
        - S E V
        - ನನಗೆ ಬಿಳಿ ಅಂಗಿ ಒಂದು ಬೇಕು.
      not: ಬಿಳಿ ಅಂಗಿ > ಅಂಗಿ ಬಿಳಿ @adjective-before-noun / ಬಿಳಿಗೆ ಅಂಗಿ / ಬಿಳಿಯಾಗಿದೆ ಅಂಗಿ @word-never-changes(ಬಿಳಿ)
    what-kind.2:
      say: E ನೀನಾಗೆ=nina+DATIVE | S ಹೊಸ=new@word-never-changes(ಹೊಸ) ಶೂಗಳು=shoe+PLURAL | V ಬೇಕು=need .
      also: S E V
      not: ಹೊಸ ಶೂಗಳು > ಶೂಗಳು ಹೊಸ @adjective-before-noun / ಹೊಸಗಳು ಶೂಗಳು / ಹೊಸದಾಗಿವೆ ಶೂಗಳು @word-never-changes(ಹೊಸ)
    what-kind.3:
      say: E [ ನಿಮ್ಮ=you:ನೀವು+GENITIVE ಬಳಿ=near:ಬಳಿ>with ] | S ದೊಡ್ಡ=big@adjective-before-noun ಪೆಟ್ಟಿಗೆ=box | V ಇದೆಯೇ=be+QUESTION>have ?
      also: S (E V)
    what-kind.4:
      say: E ಅವಳಿಗೆ=she+DATIVE | S [ ಆ=that ] ಕೆಂಪು=red@adjective-before-noun ಡ್ರೆಸ್=dress | C ಇಷ್ಟ=like:ಇಷ್ಟ .
      also: S E C
    what-kind.5:
      say: S ಅದು=that:ಅದು | C ಒಳ್ಳೆಯ=good@adjective-before-noun ಬೆಲೆ=price .
      also: C S
      not: ಒಳ್ಳೆಯ ಬೆಲೆ > ಬೆಲೆ ಒಳ್ಳೆಯ @adjective-before-noun / ಚೆನ್ನಾಗಿ ಬೆಲೆ @word-for-this-sense(ಒಳ್ಳೆಯ,ಚೆನ್ನಾಗಿ) / ಒಳ್ಳೆಯವನು ಬೆಲೆ @word-never-changes(ಒಳ್ಳೆಯ)
    counting-and-amounts.1:
      say: S ಟಾಮ್=tom | O ಮೂರು=three@word-before-noun(ಮೂರು) ಟೊಮೆಟೊ=tomato | V ಖರೀದಿಸುತ್ತಾನೆ=buy .
      also: O S V
      not: ಮೂರು > ಮೂವರು @word-for-this-sense(ಮೂರು,ಮೂವರು) / ಮೂರುಗಳು / ಮೂರರ @word-never-changes(ಮೂರು)
    counting-and-amounts.2:
      say: E [ ನಮಗೆ=we+DATIVE ] | S ಆರು=six@word-before-noun(ಆರು) ಮೊಟ್ಟೆಗಳು=egg+PLURAL | V ಬೇಕು=need .
      also:
        - S E V
        - ನಮಗೆ ಮೊಟ್ಟೆಗಳು ಆರು ಬೇಕು.
      not: ಆರು > ಆರುಗಳು / ಆರರ / ಆರನ್ನು @word-never-changes(ಆರು)
    counting-and-amounts.3:
      say: E [ ನನಗೆ=i+DATIVE ] | S ಎರಡು=two@word-before-noun(ಎರಡು) ಬಾಟಲಿ=bottle ನೀರು=water | V ಬೇಕು=want .
      also:
        - S E V
        - ನನಗೆ ನೀರು ಎರಡು ಬಾಟಲಿ ಬೇಕು.
      not: ಎರಡು ಬಾಟಲಿ > ಬಾಟಲಿ ಎರಡು @word-before-noun(ಎರಡು) / ಇಬ್ಬರು ಬಾಟಲಿ @word-for-this-sense(ಎರಡು,ಇಬ್ಬರು) / ಎರಡರ ಬಾಟಲಿ @word-never-changes(ಎರಡು)
    counting-and-amounts.4:
      say: P ಈ=this ಬೀದಿಯಲ್ಲಿ=street+in | S ಅನೇಕ=many@word-before-noun(ಅನೇಕ) ಅಂಗಡಿಗಳು=store+PLURAL | V ಇವೆ=exist .
      also:
        - S P V
        - ಈ ಬೀದಿಯಲ್ಲಿ ಅಂಗಡಿಗಳು ಅನೇಕ ಇವೆ.
    counting-and-amounts.5:
      say: E ನನ್ನ=i+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S ಸ್ವಲ್ಪ=a-little@word-before-noun(ಸ್ವಲ್ಪ) ಹಣ=money | V ಇದೆ=be>have .
      also:
        - S E V
        - ನನ್ನ ಬಳಿ ಹಣ ಸ್ವಲ್ಪ ಇದೆ.
    story.1:
      say: E ಲಿಯೋಗೆ=leo+DATIVE | S ಹೊಸ=new ಕೋಟು=coat | V ಬೇಕು=want .
    story.2:
      say: S ಅವನು=he ಮತ್ತು=and ಮಿಯಾ=mia | P ಒಂದು=INDEFINITE ದುಬಾರಿ=expensive ಅಂಗಡಿಯಲ್ಲಿ=store+in | V ಇದ್ದಾರೆ=be .
    story.3:
      say: S ಲಿಯೋ=leo | O ಐದು=five ಕಪ್ಪು=black ಮತ್ತು=and ನಾಲ್ಕು=four ನೀಲಿ=blue ಕೋಟುಗಳನ್ನು=coat+PLURAL+ACCUSATIVE | V ಹಾಕಿ_ನೋಡುತ್ತಾನೆ=try-on .
    story.4:
      say: E ಅವನಿಗೆ=he+DATIVE | S ಈ=this ಕೋಟುಗಳು=coat+PLURAL | V ಇಷ್ಟವಾಗುವುದಿಲ್ಲ=like:ಇಷ್ಟವಾಗು+not .
    story.5:
      say: T ಆಮೇಲೆ=then | S ಅವನು=he | P ಕುರ್ಚಿಯ=chair+GENITIVE ಮೇಲೆ=on | O ಒಂದು=INDEFINITE ಕಂದು=brown ಕೋಟನ್ನು=coat+ACCUSATIVE | V ನೋಡುತ್ತಾನೆ=see .
    story.6:
      say: E ನನಗೆ=i+DATIVE | S ಈ=this ಸುಂದರವಾದ=beautiful ಕೋಟು=coat | V ಬೇಕು=want !
    story.7:
      say: X ಲಿಯೋ=leo , | S ಅದು=that:ಅದು | C ನಿನ್ನ=your ಹಳೆಯ=old ಕೋಟು=coat .
  questions:
    - ಲಿಯೋ ಎಷ್ಟು ಕಪ್ಪು ಕೋಟುಗಳನ್ನು ಹಾಕಿ ನೋಡುತ್ತಾನೆ? | ಐದು. | ನಾಲ್ಕು. | ಎರಡು.
    - ಲಿಯೋಗೆ ಯಾವ ಕೋಟು ಇಷ್ಟವಾಗುತ್ತದೆ? | ಅವನ ಹಳೆಯ ಕೋಟು. | ನೀಲಿ ಕೋಟು. | ಮಿಯಾಳ ಕೋಟು.

getting-to-know-you:
  title: ಪರಿಚಯ
  patterns:
    asking-what-who:
      name: ಏನು, ಯಾರು ಎಂದು ಕೇಳುವುದು
      shape:
        - S ಏನು V ?
        - S ಯಾರು ?
      notes: question-word-in-place word-not-needed(-ಆ)
      forms: ಯಾರು → ಯಾರಿಗೆ, ಯಾರ
    asking-where-when:
      name: ಎಲ್ಲಿ, ಯಾವಾಗ ಎಂದು ಕೇಳುವುದು
      shape:
        - S ಎಲ್ಲಿ V ?
        - S ಯಾವಾಗ V ?
      notes: question-word-in-place verb-last
      forms: ಎಲ್ಲಿ ಇದೆ → ಎಲ್ಲಿದೆ
  sentences:
    asking-what-who.1:
      say: S [ ನೀನು=you ] | O ಏನು=what@question-word-in-place | V ಓದುತ್ತಿದ್ದೀಯ=study+PROGRESSIVE ?
      also: O V S
      not: ಏನು > ಯಾರು @word-for-this-sense(ಏನು,ಯಾರು) / ಯಾವ @word-for-this-sense(ಏನು,ಯಾವ) / ಏನು ಇದೆ @word-not-needed(ಇದೆ)
    asking-what-who.2:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ಹೆಸರು=name | C ಏನು=what@question-word-in-place ?
      also: C S
      not: ಏನು > ಯಾರು @word-for-this-sense(ಏನು,ಯಾರು) / ಹೇಗೆ @word-for-this-sense(ಏನು,ಹೇಗೆ) / ಯಾವ @word-for-this-sense(ಏನು,ಯಾವ)
    asking-what-who.3:
      say: S ಆ=that ಎತ್ತರದ=tall ಮಹಿಳೆ=woman | C ಯಾರು=who@question-word-in-place ?
      also: C S
      not: ಯಾರು > ಯಾವುದು @word-for-this-sense(ಯಾರು,ಯಾವುದು) / ಯಾರನ್ನು @form-needed(NOMINATIVE) / ಯಾರು ಇದೆ @no-verb-be
    asking-what-who.4:
      say: S ಈ=this ಪದದ=word+GENITIVE ಅರ್ಥ=meaning>mean | C ಏನು=what@question-word-in-place ?
      also: C S
    asking-what-who.5:
      say: E ಯಾರಿಗೆ=who+DATIVE@experiencer-case(DATIVE) | S ಪ್ರಶ್ನೆ=question | V ಇದೆ=be>have ?
      also: S E V
      not: ಯಾರಿಗೆ > ಯಾರು / ಯಾರನ್ನು @experiencer-case(DATIVE) / ಯಾವುದಕ್ಕೆ @word-for-this-sense(ಯಾರಿಗೆ,ಯಾವುದಕ್ಕೆ)
    asking-where-when.1:
      say: S [ ನೀನು=you ] | P ಎಲ್ಲಿ=where@question-word-in-place | V ವಾಸಿಸುತ್ತೀಯ=live ?
      also: P (S V)
      not: ವಾಸಿಸುತ್ತೀಯ > ವಾಸಿಸುತ್ತೇನೆ / ವಾಸಿಸುತ್ತಾಳೆ / ವಾಸಿಸುತ್ತದೆ @verb-agrees
    asking-where-when.2:
      say: S ಪಾರ್ಟಿ=party | T ಯಾವಾಗ=when@question-word-in-place | V ಶುರುವಾಗುತ್ತದೆ=start ?
      also: T (S V)
      not: ಶುರುವಾಗುತ್ತದೆ > ಶುರುವಾಗುತ್ತದೆಯೇ @word-not-needed(-ಏ) / ಶುರುವಾಗುತ್ತಾರೆ / ಶುರುವಾಗುತ್ತಾಳೆ @verb-agrees
    asking-where-when.3:
      say: S ಶೌಚಾಲಯ=restroom | P ಎಲ್ಲಿ=where@question-word-in-place | V [ ಇದೆ=be ] ?
      also: P (V S)
      not: ಎಲ್ಲಿ ಇದೆ > ಎಲ್ಲಿ ಇದೆಯೇ @word-not-needed(-ಏ) / ಎಲ್ಲಿಗೆ ಇದೆ @word-for-this-sense(ಎಲ್ಲಿ,ಎಲ್ಲಿಗೆ) / ಎಲ್ಲಿ ಇದ್ದಾನೆ @verb-agrees
    asking-where-when.4:
      say: S ಗ್ರಂಥಾಲಯ=library | T ಯಾವಾಗ=when@question-word-in-place | V ಮುಚ್ಚುತ್ತದೆ=close ?
      also: T (S V)
    asking-where-when.5:
      say: S [ ನಮ್ಮ=our ] ಅತಿಥಿಗಳು=guest+PLURAL | P ಎಲ್ಲಿ=where@question-word-in-place | V [ ಇದ್ದಾರೆ=be ] ?
      also: P (S V)
      not: ಇದ್ದಾರೆ > ಇದ್ದಾರೆಯೇ @word-not-needed(-ಏ) / ಇವೆ / ಇದೆ @verb-agrees
    story.1:
      say: S ಲಿಯೋ=leo | P ರೈಲಿನಲ್ಲಿ=train+in | M ಒಬ್ಬ=INDEFINITE ಮಹಿಳೆಯ=woman+GENITIVE ಜೊತೆ=with | V ಮಾತನಾಡುತ್ತಾನೆ=talk .
    story.2:
      say: S ನೀವು=you:ನೀವು | P ಎಲ್ಲಿ=where | V ಕೆಲಸ_ಮಾಡುತ್ತೀರಿ=work ?
    story.3:
      say: S ನಾನು=i | P ಹಳೆಯ=old ಸೇತುವೆಯ=bridge+GENITIVE ಹತ್ತಿರದ=near ಕಚೇರಿಯಲ್ಲಿ=office+in | V ಕೆಲಸ_ಮಾಡುತ್ತೇನೆ=work .
    story.4:
      say: S ನನ್ನ=my ತಂಗಿ=younger-sister ಕೂಡ=also | P ಅಲ್ಲೇ=there+EMPHASIS | V ಕೆಲಸ_ಮಾಡುತ್ತಾಳೆ=work , | S2 ಅವಳ=her ಬಾಸ್=boss | C2 ತುಂಬಾ=very ಕಟ್ಟುನಿಟ್ಟು=strict !
      clauses: 2=main
    story.5:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ತಂಗಿಯ=younger-sister+GENITIVE ಹೆಸರು=name | C ಏನು=what ?
    story.6:
      say: S ಅವಳ=her ಹೆಸರು=name | C ಮಿಯಾ=mia .
    story.7:
      say: S ಅವಳ=her ಆ=that ತುಂಬಾ=very ಕಟ್ಟುನಿಟ್ಟಿನ=strict ಬಾಸ್=boss | C ನಾನೇ=i+EMPHASIS .
  questions:
    - ಕಚೇರಿ ಎಲ್ಲಿದೆ? | ಸೇತುವೆಯ ಹತ್ತಿರ. | ಗ್ರಂಥಾಲಯದ ಹತ್ತಿರ. | ಹೋಟೆಲಿನ ಹತ್ತಿರ.
    - ರೈಲಿನಲ್ಲಿರುವ ಮಹಿಳೆ ಯಾರು? | ಮಿಯಾಳ ಬಾಸ್. | ಮಿಯಾಳ ವೈದ್ಯೆ. | ಮಿಯಾಳ ನೆರೆಯವರು.

in-town:
  title: ಊರಿನಲ್ಲಿ
  patterns:
    going-and-coming:
      name: ಹೋಗುವುದು ಮತ್ತು ಬರುವುದು
      shape:
        - S P+ಗೆ V
        - S P+ಇಂದ V
      notes: destination-case(DATIVE) source-marker(-ಇಂದ)
      forms:
        - ಕಚೇರಿ → ಕಚೇರಿಗೆ, ಕಚೇರಿಯಿಂದ
        - ನಿಲ್ದಾಣ → ನಿಲ್ದಾಣಕ್ಕೆ, ನಿಲ್ದಾಣದಿಂದ
        - ಊರು → ಊರಿಗೆ, ಊರಿನಿಂದ
    giving-instructions:
      name: ಸೂಚನೆ ಕೊಡುವುದು
      shape:
        - ದಯವಿಟ್ಟು O V+ಇ
        - O V
        - O V+ಬೇಡ
      notes: command-form form-matches-listener negative-command-with(-ಬೇಡ)
      forms:
        - ನೋಡು → ನೋಡಿ
        - ತೆರೆ → ತೆರೆಯಿರಿ
        - ಮರೆ → ಮರೆಯಬೇಡ, ಮರೆಯಬೇಡಿ
  sentences:
    going-and-coming.1:
      say: S ಟಾಮ್=tom | P ಮಾರುಕಟ್ಟೆಗೆ=market+to@destination-case(DATIVE) | V ಹೋಗುತ್ತಾನೆ=go .
      also: P S V
      not: ಮಾರುಕಟ್ಟೆಗೆ > ಮಾರುಕಟ್ಟೆ / ಮಾರುಕಟ್ಟೆಯನ್ನು @destination-case(DATIVE) / ಮಾರುಕಟ್ಟೆಕ್ಕೆ @form-by-previous-sound(-ಗೆ)
    going-and-coming.2:
      say: S ಈ=this ರೈಲು=train | P ಪ್ಯಾರಿಸ್‌ನಿಂದ=paris+from@source-marker(-ಇಂದ) | V ಬರುತ್ತದೆ=come .
      also: P S V
      not: ಪ್ಯಾರಿಸ್‌ನಿಂದ > ಪ್ಯಾರಿಸ್ / ಪ್ಯಾರಿಸ್‌ನ / ಪ್ಯಾರಿಸನ್ನು @source-marker(-ಇಂದ)
    going-and-coming.3:
      say: S ಈ=this ಬಸ್ಸು=bus | P ವಿಮಾನ_ನಿಲ್ದಾಣಕ್ಕೆ=airport+to@destination-case(DATIVE) | V ಹೋಗುತ್ತದೆಯೇ=go+QUESTION ?
      also: P S V
      not: ವಿಮಾನ_ನಿಲ್ದಾಣಕ್ಕೆ > ವಿಮಾನ_ನಿಲ್ದಾಣಗೆ @form-by-previous-sound(-ಕ್ಕೆ) / ವಿಮಾನ_ನಿಲ್ದಾಣದ / ವಿಮಾನ_ನಿಲ್ದಾಣವನ್ನು @destination-case(DATIVE)
    going-and-coming.4:
      say: S [ ನಾವು=we ] | T [ ಪ್ರತಿ=every ] ಶನಿವಾರ=saturday | P ಕಡಲತೀರಕ್ಕೆ=beach+to@destination-case(DATIVE) | V ಹೋಗುತ್ತೇವೆ=go .
      also: (S T P) V
    going-and-coming.5:
      say: S [ ನಾನು=i ] | P ನಿಲ್ದಾಣದಿಂದ=station+from@source-marker(-ಇಂದ) | Pb ಕಚೇರಿಗೆ=office+to | V ನಡೆದು=walk ಹೋಗುತ್ತೇನೆ=go .
      also:
        - (S P Pb) V
        - ನಾನು ನಿಲ್ದಾಣದಿಂದ ನಡೆದು ಕಚೇರಿಗೆ ಹೋಗುತ್ತೇನೆ.
    giving-instructions.1:
      say: X [ ದಯವಿಟ್ಟು=please ] | O ಬಾಗಿಲು=door | V ತೆರೆಯಿರಿ=open+IMPERATIVE+POLITE@command-form .
      also: O X V / O V , X
      not: ತೆರೆಯಿರಿ > ತೆರೆ @form-matches-listener / ತೆರೆಯಲು / ತೆರೆದು @command-form
    giving-instructions.2:
      say: P ಮೂಲೆಯಲ್ಲಿ=corner+at | Pb ಬಲಕ್ಕೆ=right-direction | V ತಿರುಗಿ=turn+IMPERATIVE+POLITE@command-form .
      also: Pb P V
      not: ತಿರುಗಿ > ತಿರುಗು @form-matches-listener / ತಿರುಗಲು / ತಿರುಗುತ್ತಾ @command-form
    giving-instructions.3:
      say: O ನಕ್ಷೆಯನ್ನು=map+ACCUSATIVE@specific-object-marked | V ನೋಡು=look+IMPERATIVE@command-form .
      not: ನಕ್ಷೆಯನ್ನು ನೋಡು > ನಕ್ಷೆಗೆ ನೋಡು @object-case(ACCUSATIVE) / ನಕ್ಷೆಯನ್ನು ನೋಡಲು / ನಕ್ಷೆಯನ್ನು ನೋಡುತ್ತಾ @command-form
    giving-instructions.4:
      say: O [ ನಿನ್ನ=your ] ಟಿಕೆಟ್=ticket | V ಮರೆಯಬೇಡ=forget+not+IMPERATIVE@negative-command-with(-ಬೇಡ) !
      not: ಮರೆಯಬೇಡ > ಮರೆ ಇಲ್ಲ / ಇಲ್ಲ ಮರೆ / ಮರೆ ಅಲ್ಲ @negative-command-with(-ಬೇಡ)
    giving-instructions.5:
      say: X [ ದಯವಿಟ್ಟು=please ] | P ಇಲ್ಲಿ=here | V ಕಾಯಿರಿ=wait+IMPERATIVE+POLITE@command-form .
      also: P X V / P V , X
    story.1:
      say: S ಮಿಯಾ=mia | M ಟಾಮ್‌ನ=tom+GENITIVE ನಾಯಿಯ=dog+GENITIVE ಜೊತೆ=with | P ಉದ್ಯಾನಕ್ಕೆ=park+to | V ಹೋಗುತ್ತಾಳೆ=go .
    story.2:
      say: S ಅವಳು=she | O2 ಮನೆಯ=home+GENITIVE ದಾರಿ=way-route | V2 ಮರೆತು=forget+CONVERB | R ಟಾಮ್‌ಗೆ=tom+to | V ಫೋನ್_ಮಾಡುತ್ತಾಳೆ=call .
    story.3:
      say: V ಚಿಂತಿಸಬೇಡ=worry+not+IMPERATIVE , | O2 ನಾಯಿಯನ್ನು=dog+ACCUSATIVE | V2 ಹಿಂಬಾಲಿಸು=follow+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S ನಾಯಿ=dog | P ಉದ್ಯಾನದಿಂದ=park+from | Pb ಮಾರುಕಟ್ಟೆಗೆ=market+to | V ಓಡುತ್ತದೆ=run .
    story.5:
      say: P ಅಲ್ಲಿ=there | S ನಾಯಿ=dog | V2 ಕುಳಿತುಕೊಂಡು=sit+CONVERB | O ಒಂದು=INDEFINITE ದೊಡ್ಡ=big ಮೂಳೆಯನ್ನು=bone+ACCUSATIVE | V ನೋಡುತ್ತದೆ=look .
    story.6:
      say: S ಮಿಯಾ=mia | T2 ಹತ್ತು=ten ನಿಮಿಷ=minute | V2 ಕಾದು=wait+CONVERB , | T ಆಮೇಲೆ=then | O ಮೂಳೆಯನ್ನು=bone+ACCUSATIVE | V ಖರೀದಿಸುತ್ತಾಳೆ=buy .
    story.7:
      say: T ಈಗ=now | E ನಾಯಿಗೆ=dog+DATIVE | S ಮನೆಯ=home+GENITIVE ದಾರಿ=way-route | V ನೆನಪಾಗುತ್ತದೆ=remember !
  questions:
    - ನಾಯಿ ಎಲ್ಲಿಗೆ ಓಡುತ್ತದೆ? | ಮಾರುಕಟ್ಟೆಗೆ. | ನಿಲ್ದಾಣಕ್ಕೆ. | ಕಡಲತೀರಕ್ಕೆ.
    - ಮಿಯಾ ಏನು ಖರೀದಿಸುತ್ತಾಳೆ? | ಮೂಳೆ. | ನಕ್ಷೆ. | ಟಿಕೆಟ್.

free-time:
  title: ಬಿಡುವಿನ ಸಮಯ
  patterns:
    being-able:
      name: ಏನು ಮಾಡಬಲ್ಲಿರಿ ಎಂದು ಹೇಳುವುದು
      shape:
        - E+ಗೆ V+ಅಲು ಬರುತ್ತದೆ
        - S V+ಬಹುದು
      notes: skill-or-possibility(ಬರುತ್ತದೆ,-ಬಹುದು) experiencer-case(DATIVE) verb-form-before(ಬರುತ್ತದೆ,INFINITIVE)
      forms:
        - ಈಜು → ಈಜಲು ಬರುತ್ತದೆ
        - ಹಾಡು → ಹಾಡಲು ಬರುವುದಿಲ್ಲ
        - ಬರು → ಬರಬಹುದು
    how-often:
      name: ಎಷ್ಟು ಸಲ ಎಂದು ಹೇಳುವುದು
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - ದಿನ → ಪ್ರತಿ ದಿನ
        - ವಾರ → ವಾರಕ್ಕೆ ಒಮ್ಮೆ
  sentences:
    being-able.1:
      say: E [ ನನಗೆ=i+DATIVE ] | V ಈಜಲು=swim+INFINITIVE | Vb ಬರುತ್ತದೆ=come>can@ability-with(ಬರುತ್ತದೆ) .
      also: V E Vb
      not: ನನಗೆ ಈಜಲು > ನಾನು ಈಜಲು / ನನ್ನ ಈಜಲು @experiencer-case(DATIVE) / ನನಗೆ ಈಜುತ್ತೇನೆ @verb-form-before(ಬರುತ್ತದೆ,INFINITIVE)
    being-able.2:
      say: E ಒಮರ್‌ಗೆ=omar+DATIVE | O ಗಿಟಾರ್=guitar | V ನುಡಿಸಲು=play-music+INFINITIVE | Vb ಬರುತ್ತದೆ=come>can@ability-with(ಬರುತ್ತದೆ) .
      also: O (V E) Vb
      not: ನುಡಿಸಲು > ಆಡಲು @word-for-this-sense(ನುಡಿಸು,ಆಡು) / ನುಡಿಸುತ್ತಾನೆ / ನುಡಿಸು @verb-form-before(ಬರುತ್ತದೆ,INFINITIVE)
    being-able.3:
      say: E [ ನಿನಗೆ=you+DATIVE ] | V ನೃತ್ಯ_ಮಾಡಲು=dance+INFINITIVE | Vb ಬರುತ್ತದೆಯಾ=come+QUESTION>can@ability-with(ಬರುತ್ತದೆ) ?
      also: V (E Vb)
    being-able.4:
      say: E [ ನನ್ನ=my ] ತಂದೆಗೆ=father+DATIVE@experiencer-case(DATIVE) | V ಹಾಡಲು=sing+INFINITIVE | Vb ಬರುವುದಿಲ್ಲ=come+not>can+not .
      also: V E Vb
      not: ಬರುವುದಿಲ್ಲ > ಬರುತ್ತದೆ ಇಲ್ಲ / ಇಲ್ಲ ಬರುತ್ತದೆ / ಬರು ಅಲ್ಲ @negative-in-verb
    being-able.5:
      say: S [ ನಾವು=we ] | T ನಾಳೆ=tomorrow | V ಬರಬಹುದು=come+can@skill-or-possibility(ಬರುತ್ತದೆ,-ಬಹುದು) .
      also: T S V
      not: ಬರಬಹುದು > ಬರಲು ಬರುತ್ತದೆ @skill-or-possibility(ಬರುತ್ತದೆ,-ಬಹುದು) / ಬರಬಹುದೇವೆ / ಬರಬಹುತ್ತೇವೆ @word-never-changes(-ಬಹುದು)
    how-often.1:
      say: S ಲಿಯೋ=leo | T ಆಗಾಗ=often@frequency-before-verb | V ಪ್ರಯಾಣಿಸುತ್ತಾನೆ=travel .
      also: T S V
      not: ಪ್ರಯಾಣಿಸುತ್ತಾನೆ > ಪ್ರಯಾಣಿಸಲು / ಪ್ರಯಾಣಿಸುವ @present-for-habit / ಪ್ರಯಾಣಿಸುತ್ತೇನೆ @verb-agrees
    how-often.2:
      say: S [ ನಾನು=i ] | T ಪ್ರತಿ=every@word-before-noun(ಪ್ರತಿ) ದಿನ=day | V ಓದುತ್ತೇನೆ=read .
      also: T S V
      not: ಪ್ರತಿ ದಿನ > ಪ್ರತಿಗೆ ದಿನ @word-never-changes(ಪ್ರತಿ) / ಪ್ರತಿ ದಿನಗಳು @number-takes-form(ಪ್ರತಿ,SINGULAR) / ಎಲ್ಲರೂ ದಿನ @word-for-this-sense(ಪ್ರತಿ,ಎಲ್ಲರೂ)
    how-often.3:
      say: S [ ನಾವು=we ] | T ಕೆಲವೊಮ್ಮೆ=sometimes@frequency-before-verb | O ಹಳೆಯ=old ಸಿನಿಮಾಗಳನ್ನು=movie+PLURAL+ACCUSATIVE | V ನೋಡುತ್ತೇವೆ=watch .
      also: (S T O) V
    how-often.4:
      say: S [ ಅವರು=she:ಅವರು+HONORIFIC@honorific-form(ಅವರು) ] | P ಕಾರಿನಲ್ಲಿ=car+in | T ಯಾವಾಗಲೂ=always@frequency-before-verb | O ಸಂಗೀತ=music | V ಕೇಳುತ್ತಾರೆ=listen .
      also: (S P T O) V
    how-often.5:
      say: S [ ಅವರು=they ] | T ವಾರಕ್ಕೆ=week+DATIVE@time-case(DATIVE) ಒಮ್ಮೆ=once | O ಟೆನಿಸ್=tennis | V ಆಡುತ್ತಾರೆ=play .
      also: (S T O) V
      not: ವಾರಕ್ಕೆ ಒಮ್ಮೆ > ಒಮ್ಮೆ ವಾರ / ವಾರದ ಒಮ್ಮೆ / ವಾರವನ್ನು ಒಮ್ಮೆ @time-case(DATIVE)
    story.1:
      say: S ನೀನಾ=nina | T ಆಗಾಗ=often | P ನದಿಗೆ=river+to | V ಹೋಗುತ್ತಾಳೆ=go , | L2 ಆದರೆ=but | E2 ಅವಳಿಗೆ=she+DATIVE | V2 ಈಜಲು=swim+INFINITIVE | V2b ಬರುವುದಿಲ್ಲ=come+not>can+not .
      clauses: 2=main
    story.2:
      say: S ಸಿಲ್ವಾ_ಅವರು=mr-silva | T ಪ್ರತಿ=every ದಿನ=day ಬೆಳಿಗ್ಗೆ=morning | P ಅಲ್ಲಿ=there | V ಈಜುತ್ತಾರೆ=swim .
    story.3:
      say: S ನೀವು=you:ನೀವು | R ನನಗೆ=i+DATIVE | V ಕಲಿಸುತ್ತೀರಾ=teach+QUESTION ?
    story.4:
      say: X ಸರಿ=yes:ಸರಿ , | L ಆದರೆ=but | E ನನಗೂ=i+DATIVE+also | S ಸಹಾಯ=help-noun | V ಬೇಕು=need ; | E2 ನನಗೆ=i+DATIVE | O2 ಫೋಟೋ=photo | V2 ಕಳುಹಿಸಲು=send+INFINITIVE | V2b ಬರುವುದಿಲ್ಲ=come+not>can+not .
      clauses: 2=main
    story.5:
      say: S ಅವರು=they | T ಪ್ರತಿ=every ಶನಿವಾರ=saturday | M ಒಟ್ಟಿಗೆ=together | V ಅಭ್ಯಾಸ_ಮಾಡುತ್ತಾರೆ=practice-verb .
    story.6:
      say: T ಈಗ=now | E ನೀನಾಗೆ=nina+DATIVE | V ಈಜಲು=swim+INFINITIVE | Vb ಬರುತ್ತದೆ=come>can .
    story.7:
      say: L ಇನ್ನು=and:ಇನ್ನು | S ಸಿಲ್ವಾ_ಅವರು=mr-silva | T ಪ್ರತಿ=every ದಿನ=day | O ತಮ್ಮ=his:ತಮ್ಮ@own-possessive(ತಮ್ಮ) ಬೆಕ್ಕಿನ=cat+GENITIVE ಇಪ್ಪತ್ತು=twenty ಫೋಟೋಗಳನ್ನು=photo+PLURAL+ACCUSATIVE | V ಕಳುಹಿಸುತ್ತಾರೆ=send !
  questions:
    - ನೀನಾ ಮತ್ತು ಸಿಲ್ವಾ ಅವರು ಯಾವಾಗ ಒಟ್ಟಿಗೆ ಅಭ್ಯಾಸ ಮಾಡುತ್ತಾರೆ? | ಪ್ರತಿ ಶನಿವಾರ. | ಪ್ರತಿ ದಿನ ಬೆಳಿಗ್ಗೆ. | ಪ್ರತಿ ಭಾನುವಾರ.
    - ಸಿಲ್ವಾ ಅವರ ಫೋಟೋಗಳಲ್ಲಿ ಏನಿದೆ? | ಅವರ ಬೆಕ್ಕು. | ಅವರ ತೋಟ. | ನದಿ.
