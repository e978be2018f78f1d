understatement:
  title: ತಗ್ಗಿಸಿ ಹೇಳುವುದು
  patterns:
    double-negative:
      name: ವಿರುದ್ಧವನ್ನು ಅಲ್ಲಗಳೆದು ಹೌದೆನ್ನುವುದು
      shape:
        - S C+ಏನಲ್ಲ
        - P S ಇಲ್ಲದಿಲ್ಲ
      notes: double-negative understatement-with(-ಏನಲ್ಲ)
      forms:
        - ಸಾಧ್ಯ → ಅಸಾಧ್ಯವೇನಲ್ಲ
        - ಇದೆ → ಇಲ್ಲದಿಲ್ಲ
    dry-irony:
      name: ತಣ್ಣನೆಯ ವ್ಯಂಗ್ಯದಿಂದ ಮಾತನಾಡುವುದು
      shape:
        - S C+ಏನೂ ಅಲ್ಲ
        - S C+ಅಂತೂ ಇರಲಿಲ್ಲ
      notes: understatement-with(-ಏನೂ_ಅಲ್ಲ) understatement-with(-ಅಂತೂ)
      forms:
        - ಪುರಾವೆ → ಪುರಾವೆಯೇನೂ ಅಲ್ಲ
        - ಪ್ರಶಾಂತವಾಗಿ → ಪ್ರಶಾಂತವಾಗಿಯಂತೂ
  sentences:
    double-negative.1:
      say: T2 ವರ್ಷದ=year+GENITIVE ಈ=this ಸಮಯದಲ್ಲಿ=time+at | S2 ಬೆಲೆಗಳು=price+PLURAL | V2 ಏರಿಳಿಯುವುದು=fluctuate+VERBAL_NOUN | C ಅಸಾಮಾನ್ಯವೇನಲ್ಲ=unusual+be+not@double-negative .
      clauses: 2=S
      also: (S2 T2 V2 / S2 V2 T2) C
      not: ಅಸಾಮಾನ್ಯವೇನಲ್ಲ > ಇಲ್ಲ ಅಸಾಮಾನ್ಯ / ಅಸಾಮಾನ್ಯ ಬೇಡ / ಅಸಾಮಾನ್ಯ ಇಲ್ಲ @negation-with(-ಏನಲ್ಲ)
    double-negative.2:
      say: P ನಿಮ್ಮ=your:ನಿಮ್ಮ ಪ್ರಸ್ತಾವನೆಯಲ್ಲಿ=proposal+in | S ಹುರುಳು=merit:ಹುರುಳು | V ಇಲ್ಲದಿಲ್ಲ=without+be+not@double-negative , | L2 ಆದರೆ=but | E2 [ ಅದಕ್ಕೆ=it+DATIVE ] | S2 ಹೆಚ್ಚು=more ವಾಸ್ತವಿಕ=realistic ಬಜೆಟ್=budget | V2 ಬೇಕು=need .
      clauses: 2=main
      not: ಇಲ್ಲದಿಲ್ಲ > ಇಲ್ಲದೆ ಅಲ್ಲ / ಅಲ್ಲ ಇಲ್ಲದೆ / ಇಲ್ಲದ @fixed-expression(ಇಲ್ಲದಿಲ್ಲ)
    double-negative.3:
      say: S ಎರಡು=two ಕುಟುಂಬಗಳ=family+PLURAL+GENITIVE ನಡುವೆ=between ರಾಜಿ=reconciliation | T ಈಗಲೂ=now+even | C ಅಸಾಧ್ಯವೇನಲ್ಲ=impossible+be+not@double-negative .
      also:
        - T S C
        - ಎರಡು ಕುಟುಂಬಗಳ ನಡುವೆ ಈಗಲೂ ರಾಜಿ ಅಸಾಧ್ಯವೇನಲ್ಲ.
    double-negative.4:
      say: E2 [ ನನಗೆ=i+DATIVE ] | S2 ವಿದ್ಯಾರ್ಥಿ=student ದಿನಗಳ=day+PLURAL+GENITIVE>year ಹಂಬಲ=nostalgia:ಹಂಬಲ | V2 ಇಲ್ಲ=be+not>feel+none | L2 ಎಂದು=that-clause | S [ ನಾನು=i ] | V ಹೇಳಲಾರೆ=say+can+not@double-negative .
      clauses: 2=O
      also: (S (E2 S2)-V2-L2) V
    double-negative.5:
      say: S ಇಂತಹ=such ಪ್ರಯಾಸಕರ=arduous ಪ್ರಯಾಣದ=journey+GENITIVE ಅಪಾಯಗಳ=risk+PLURAL+GENITIVE ಅರಿವು=know:ಅರಿವು>unaware | E ನಮಗೆ=we+DATIVE | V ಇಲ್ಲದಿಲ್ಲ=without+be+not@double-negative .
      also: E S V
      not: ಇಲ್ಲದಿಲ್ಲ > ಇಲ್ಲದೆ ಅಲ್ಲ / ಅಲ್ಲ ಇಲ್ಲದೆ / ಅಲ್ಲದಲ್ಲ @fixed-expression(ಇಲ್ಲದಿಲ್ಲ)
    dry-irony.1:
      say: T2 ಒಂದೇ=one+EMPHASIS ವಾರದಲ್ಲಿ=week+in | O2 ಮೂರು=three ಛತ್ರಿಗಳನ್ನು=umbrella+PLURAL+ACCUSATIVE | V2 ಕಳೆದುಕೊಳ್ಳುವುದು=lose+VERBAL_NOUN | C ದೋಷಾತೀತ=infallible ನೆನಪಿನ_ಶಕ್ತಿಗೆ=memory+for ಪುರಾವೆಯೇನೂ=proof+hardly-ironic@understatement-with(-ಏನೂ_ಅಲ್ಲ) | V ಅಲ್ಲ=be+not:ಅಲ್ಲ .
      clauses: 2=S
      also: O2 T2 V2 C V
      not: ಅಲ್ಲ > ಆಗಿದೆ / ಹೌದು / ಇದೆ @negative-concord(-ಏನೂ)
    dry-irony.2:
      say: P2 ವಿಮಾನ_ನಿಲ್ದಾಣ=airport ಮತ್ತು=and ಹೆದ್ದಾರಿಯ=highway+GENITIVE ನಡುವೆ=between | V2 ಇದ್ದ=be+PAST+RELATIVE | S ನಮ್ಮ=our ಹೋಟೆಲ್=hotel | C ಪ್ರಶಾಂತವಾಗಿಯಂತೂ=tranquil+CONTRAST>tranquil+anything-but@understatement-with(-ಅಂತೂ) | V ಇರಲಿಲ್ಲ=be+not+PAST .
      clauses: 2=in-S
    dry-irony.3:
      say: O2 ನಿನ್ನ=your ಸಂದೇಶವನ್ನು=message+ACCUSATIVE | V2 ನೋಡಿದರೆ=see+if>judging-by , | S ಸಂಕ್ಷಿಪ್ತತೆ=brevity | C ನಿನ್ನ=your ಅತಿ=most:ಅತಿ ದೊಡ್ಡ=big>great-degree ಶಕ್ತಿಯೇನೂ=strength+hardly-ironic>strong-point+exactly@understatement-with(-ಏನೂ_ಅಲ್ಲ) | V ಅಲ್ಲ=be+not:ಅಲ್ಲ .
      also: S , O2 V2 , C V
      not: ಅಲ್ಲ > ಆಗಿದೆ / ಹೌದು / ಇದೆ @negative-concord(-ಏನೂ)
    dry-irony.4:
      say: S ಎರಡು=two ಕ್ಯಾರೆಟ್=carrot ಮತ್ತು=and ಒಂದು=one ತಣ್ಣನೆಯ=cold ಆಲೂಗಡ್ಡೆ=potato | C ವೈಭವದ=opulent ಭೋಜನವೇನೂ=dinner:ಭೋಜನ+hardly-ironic@understatement-with(-ಏನೂ_ಅಲ್ಲ) | V ಅಲ್ಲ=be+not:ಅಲ್ಲ .
      also:
        - ಒಂದು ತಣ್ಣನೆಯ ಆಲೂಗಡ್ಡೆ ಮತ್ತು ಎರಡು ಕ್ಯಾರೆಟ್ ವೈಭವದ ಭೋಜನವೇನೂ ಅಲ್ಲ.
        - ಎರಡು ಕ್ಯಾರೆಟ್ ಮತ್ತು ತಣ್ಣನೆಯ ಒಂದು ಆಲೂಗಡ್ಡೆ ವೈಭವದ ಭೋಜನವೇನೂ ಅಲ್ಲ.
    dry-irony.5:
      say: M2 ತಾಂತ್ರಿಕ=technical ಪರಿಭಾಷೆಯಿಂದ=jargon+with | V2 ತುಂಬಿದ್ದ=full+RELATIVE | S ಅವಳ=her ವಿವರಣೆ=explanation | R ಹೊಸಬರಿಗೆ=beginner+to | C ಸಹಾಯಕವಂತೂ=helpful+CONTRAST>helpful+anything-but@understatement-with(-ಅಂತೂ) | V ಆಗಿರಲಿಲ್ಲ=be:ಆಗಿರು+not+PAST .
      clauses: 2=in-S
      also: R M2 V2 S C V
      not: ಆಗಿರಲಿಲ್ಲ > ಆಗಿತ್ತು ಇಲ್ಲ / ಇಲ್ಲ ಆಗಿತ್ತು / ಆಗಿತ್ತಿಲ್ಲ @past-negation-with(-ಅಲಿಲ್ಲ)
    story.1:
      say: T ಗಂಟೆಗಟ್ಟಲೆ=hour+PLURAL ಕಷ್ಟಪಟ್ಟು=hard-adv>painstaking ದುಡಿದ=work:ದುಡಿ>work-noun ನಂತರ=after | S ಒಮರ್=omar | R ಸಾರಾಗೆ=sara+to | O ಸಂಪೂರ್ಣವಾಗಿ=completely ಕಪ್ಪಾಗಿದ್ದ=black ಹುಟ್ಟುಹಬ್ಬದ=birthday+GENITIVE ಕೇಕನ್ನು=cake+ACCUSATIVE | V ಬಡಿಸಿದನು=serve+PAST .
    story.2:
      say: S ಇದು=this:ಇದು>it | C ಮೇರುಕೃತಿಯೇನೂ=masterpiece+hardly-ironic | V ಅಲ್ಲ=be+not:ಅಲ್ಲ , | L2 ಆದರೆ=but | P3 ಮಧ್ಯದಲ್ಲಿ=middle+in | S3 ರುಚಿಯೇ=flavor+EMPHASIS>flavor+entirely | V3 ಇಲ್ಲ=be+not>without | V2 ಎಂದೇನಿಲ್ಲ=that-clause+not .
      clauses: 2=main 3=S2
    story.3:
      say: V2 ಆಕ್ರೋಶಗೊಂಡ=indignant+RELATIVE | S ಒಮರ್=omar | O ಒಂದು=one ತುಂಡನ್ನು=slice+ACCUSATIVE | V ಕತ್ತರಿಸಲು=cut+INFINITIVE | Vb ಪ್ರಯತ್ನಿಸಿದನು=try+PAST ; | S3 ಚಾಕುವೇ=knife+EMPHASIS | V3 ಮುರಿಯಿತು=break-intransitive+PAST .
      clauses: 2=in-S 3=main
    story.4:
      say: T ಆಗ=then:ಆಗ | S ಟಾಮ್=tom , | S2 ಸಾರಾ=sara | T2 ಒಂದು=one ವಾರ=week ಮುಂಚಿತವಾಗಿಯೇ=beforehand | V2 ಆರ್ಡರ್_ಮಾಡಿದ್ದ=order+PAST_PERFECT+RELATIVE | M ಅಚ್ಚುಕಟ್ಟಾದ=impeccable:ಅಚ್ಚುಕಟ್ಟಾದ ಕೇಕಿನೊಂದಿಗೆ=cake+with | V ಬಂದನು=arrive:ಬರು+PAST .
      clauses: 2=in-M
    story.5:
      say: T ಹತ್ತು=ten ವರ್ಷಗಳ=year+PLURAL+GENITIVE ದಾಂಪತ್ಯದ=marriage+GENITIVE ನಂತರ=after | S ಈ=this ವಿಪತ್ತು=calamity | C ಸಂಪೂರ್ಣವಾಗಿ=wholly ಅನಿರೀಕ್ಷಿತವೇನೂ=unexpected | V ಆಗಿರಲಿಲ್ಲ=be:ಆಗಿರು+not+PAST , | X@address-last ಚಿನ್ನ=dear:ಚಿನ್ನ .
  questions:
    - ಒಮರ್ ಒಂದು ತುಂಡನ್ನು ಕತ್ತರಿಸಲು ಪ್ರಯತ್ನಿಸಿದಾಗ ಏನಾಯಿತು? | ಚಾಕು ಮುರಿಯಿತು. | ತಟ್ಟೆ ಬಿದ್ದಿತು. | ಬೆರಳಿಗೆ ಗಾಯವಾಯಿತು.
    - ಟಾಮ್ ಏಕೆ ಕೇಕ್ ತಂದನು? | ಸಾರಾ ಆರ್ಡರ್ ಮಾಡಿದ್ದಳು. | ಒಮರ್ ಸಹಾಯ ಕೇಳಿದ್ದನು. | ಅದು ರೆಸ್ಟೋರೆಂಟಿನಲ್ಲಿ ಉಳಿದಿತ್ತು.

speeches:
  title: ಭಾಷಣಗಳು
  patterns:
    rhetorical-question:
      name: ಉತ್ತರ ಬೇಕಿಲ್ಲದ ಪ್ರಶ್ನೆ ಕೇಳುವುದು
      shape:
        - … V+ಅದವರು ಯಾರು ?
        - S ಹೇಗೆ ತಾನೇ V ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: ಎರಡು ವಿರುದ್ಧಗಳನ್ನು ಸಮತೂಗಿಸುವುದು
      shape:
        - S T V , ಆದರೆ T V
        - S V+ಉವುದು … ಅಲ್ಲ , …
      notes: parallel-halves contrast-with(ಆದರೆ)
  sentences:
    rhetorical-question.1:
      say: O2 ಕಷ್ಟದ=difficult ಕೆಲಸವನ್ನು=task+ACCUSATIVE | V2 ಮುಂದೂಡುವ=postpone+RELATIVE | O3 ಪ್ರಲೋಭನೆಗೆ=temptation+to | T3 ಎಂದೂ=never | V3 ಮಣಿಯದವರು=succumb+not+NOMINALIZER | P ನಮ್ಮಲ್ಲಿ=we+among | C ಯಾರು=who@rhetorical-question ?
      clauses: 3=S 2=in-O3
      also:
        - (P (O2-V2-O3 T3)-V3) C
        - P C (O2-V2-O3 T3) V3
      not: ಮಣಿಯದವರು > ಮಣಿದವರು / ಮಣಿಯುವವರು @negative-concord(ಎಂದೂ) / ಮಣಿಯದವರನ್ನು @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: S2 [ ನಾವು=we ] | O2 ಬಳುವಳಿಯಾಗಿ_ಪಡೆದ=inherit+PARTICIPLE ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | V2 ಪೋಲು_ಮಾಡಿದರೆ=squander+if | S ಮುಂದಿನ_ಪೀಳಿಗೆ=posterity | M ನಮ್ಮ=we+GENITIVE ಬಗ್ಗೆ=about | O ಏನು=what | V ಅಂದುಕೊಂಡೀತು=think:ಅಂದುಕೊಳ್ಳು+PRESUMPTIVE@rhetorical-question ?
      also:
        - (S2 O2) V2 (S M) O V
        - S (S2 O2) V2 M O V
    rhetorical-question.3:
      say: O3 ಕೆಲಸವನ್ನು=work-noun+ACCUSATIVE | V3 ಮುಗಿಸುವ=finish+RELATIVE | S2 ಛಲ=tenacity | V2 ಇಲ್ಲದಿದ್ದರೆ=be+not+if>without | M ಅಪಾರ=great-degree ಪ್ರತಿಭೆಯಿಂದ=talent+from | S ಪ್ರಯೋಜನ=use-benefit | C ಏನು=what@rhetorical-question ?
      clauses: 3=in-S2
      also: O3 V3 S2 V2 M C S / M (S C) , O3 V3 S2 V2
      not: ಏನು > ಯಾರು @word-for-this-sense(ಏನು,ಯಾರು) / ಏನನ್ನು @form-needed(NOMINATIVE) / ಏನೂ @negative-concord(ಏನೂ)
    rhetorical-question.4:
      say: O2 ಇಂತಹ=such ನಿರ್ದಯ=callous ವರ್ತನೆಯನ್ನು=behavior+ACCUSATIVE | V2 ಮನ್ನಿಸಿಯೂ=condone+CONVERB+nevertheless | S [ ನಾನು=i ] | O [ ನನ್ನನ್ನು=i+ACCUSATIVE>self ] | C ವೈದ್ಯೆ=doctor+FEMININE ಎಂದು=QUOTATIVE | M ಹೇಗೆ=how [ ತಾನೇ=EMPHASIS@rhetorical-question ] | V ಕರೆದುಕೊಳ್ಳಲಿ=call-name+REFLEXIVE+can ?
      also: (S O2-V2) (O-C M) V
    rhetorical-question.5:
      say: S2 ಶುದ್ಧ=clean:ಶುದ್ಧ ನೀರು=water | M2 ಉಳಿದವುಗಳಂತೆ=other:ಉಳಿದ+like-similar | C2 [ ಕೇವಲ=only:ಕೇವಲ ] [ ಒಂದು=INDEFINITE ] ಸರಕು=commodity | L2 ಎಂದು=that-clause | S [ ನೀವು=you-plural ] | X ನಿಜವಾಗಿಯೂ=really | V ನಂಬುತ್ತೀರಾ=believe+QUESTION@rhetorical-question ?
      clauses: 2=O
      also: ((S2 M2)-C2-L2 S X) V
      not: ನಂಬುತ್ತೀರಾ > ನಂಬುತ್ತೀರಿ @question-with(-ಆ) / ನಂಬುತ್ತೀಯಾ @form-matches-listener / ನಂಬುತ್ತದೆಯೇ @verb-agrees
    balanced-opposites.1:
      say: S ನಂಬಿಕೆ=trust-noun | T ಹಲವು=several>many ವರ್ಷಗಳಲ್ಲಿ=year+PLURAL+in | V ಬೆಳೆಯುತ್ತದೆ=grow>build , | L2 [ ಆದರೆ=but ] | T2 ಕೆಲವೇ=few ಕ್ಷಣಗಳಲ್ಲಿ=moment+PLURAL+in>second-time@parallel-halves | V2 ಕಳೆದುಹೋಗುತ್ತದೆ=lose:ಕಳೆದುಹೋಗು .
      clauses: 2=main
      also: T S V , L2 T2 V2
      not: ಕ್ಷಣಗಳಲ್ಲಿ > ಕ್ಷಣಗಳನ್ನು / ಕ್ಷಣಗಳ / ಕ್ಷಣಗಳಿಗಿಂತ @time-case(LOCATIVE)
    balanced-opposites.2:
      say: S ಕೀರ್ತಿ=fame | C ಅಬ್ಬರದ್ದು=loud:ಅಬ್ಬರದ [ ಮತ್ತು=and ] ಕ್ಷಣಿಕ=ephemeral , | L2 [ ಆದರೆ=whereas ] | S2 ನಿಜವಾದ=true>genuine ಸ್ನೇಹ=friendship | C2 ಶಾಂತ=quiet [ ಮತ್ತು=and ] ಶಾಶ್ವತ=lasting@parallel-halves .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - ಕೀರ್ತಿ ಕ್ಷಣಿಕ ಮತ್ತು ಅಬ್ಬರದ್ದು, ಆದರೆ ನಿಜವಾದ ಸ್ನೇಹ ಶಾಶ್ವತ ಮತ್ತು ಶಾಂತ.
        - ಕೀರ್ತಿ ಕ್ಷಣಿಕ ಮತ್ತು ಅಬ್ಬರದ್ದು, ಆದರೆ ನಿಜವಾದ ಸ್ನೇಹ ಶಾಂತ ಮತ್ತು ಶಾಶ್ವತ.
        - ಕೀರ್ತಿ ಅಬ್ಬರದ್ದು ಮತ್ತು ಕ್ಷಣಿಕ, ಆದರೆ ನಿಜವಾದ ಸ್ನೇಹ ಶಾಶ್ವತ ಮತ್ತು ಶಾಂತ.
    balanced-opposites.3:
      say: S2 ನಾವು=we | V2 ಬಂದಿರುವುದು=come+PERFECT+VERBAL_NOUN | C ಗತಕಾಲಕ್ಕಾಗಿ=past-noun+for ಮರುಗಲು=lament+so-that | X ಅಲ್ಲ=not:ಅಲ್ಲ , | L [ ಬದಲಾಗಿ=but-rather ] | Cb ಭವಿಷ್ಯಕ್ಕಾಗಿ=future+for ಸಿದ್ಧರಾಗಲು=prepare:ಸಿದ್ಧವಾಗು+so-that@parallel-halves .
      clauses: 2=S
      also: S2 V2 Cb , C X / S2 C X , L Cb V2
      not: ಅಲ್ಲ > ಇಲ್ಲ @word-for-this-sense(ಅಲ್ಲ,ಇಲ್ಲ) / ಬೇಡ / ಇಲ್ಲದೆ @negation-with(ಅಲ್ಲ)
    balanced-opposites.4:
      say: P ಏಕಾಂತದಲ್ಲಿ=solitude+in | S [ ನಾನು=i ] | O ನನ್ನನ್ನು=i+ACCUSATIVE>self | V ಅರಿಯಲು=understand:ಅರಿ+INFINITIVE | Vb ಕಲಿತೆ=learn+PAST , | P2 ಒಡನಾಟದಲ್ಲಿ=companionship+in@parallel-halves | O2 ಇತರರನ್ನು=other:ಇತರರು+ACCUSATIVE | V2 ಅರಿಯಲು=understand:ಅರಿ+INFINITIVE | V2b ಕಲಿತೆ=learn+PAST .
      clauses: 2=main
      also:
        - S P O V Vb , P2 O2 V2 V2b
        - (S P) O , P2 O2 V2 V2b ~V ~Vb
        - (S P) O V , P2 O2 V2 V2b ~Vb
        - S O P V Vb , O2 P2 V2 V2b
        - (S P) O V Vb , P2 O2 ~V2 ~V2b
    balanced-opposites.5:
      say: M ಪ್ರತಿಯೊಬ್ಬ=every:ಪ್ರತಿಯೊಬ್ಬ ಹೊಸ=new ಸ್ನೇಹಿತನೊಂದಿಗೆ=friend+with | S ನಮ್ಮ=our ದುಃಖ=sorrow | V ಕಡಿಮೆಯಾಗುತ್ತದೆ=diminish , | S2 [ ನಮ್ಮ=our ] ಆನಂದ=joy | V2 ವೃದ್ಧಿಯಾಗುತ್ತದೆ=multiply@parallel-halves .
      clauses: 2=main
      also: M S2 V2 , S V / S M V , S2 V2
      not: ವೃದ್ಧಿಯಾಗುತ್ತದೆ > ವೃದ್ಧಿಯಾಗಲು / ವೃದ್ಧಿಯಾಗುವ @parallel-halves / ವೃದ್ಧಿಯಾಗುತ್ತೇವೆ @verb-agrees
    story.1:
      say: S ಪುರಸಭೆ=town:ಪುರಸಭೆ | O ಪಾಳುಬಿದ್ದ=derelict ಹಳೆಯ=old ಸೇತುವೆಯನ್ನು=bridge+ACCUSATIVE | V ಕೆಡವಲು=demolish+INFINITIVE | Vb ಯೋಜಿಸಿತ್ತು=plan-verb+PAST_PERFECT , | L2 ಹಾಗಾಗಿ=so | S2 ಸಿಲ್ವಾ_ಅವರು=mr-silva | V3 ಮಾತನಾಡಲು=speak+so-that | V2 ಎದ್ದು_ನಿಂತರು=stand-up+PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: T2 ಬಾಲ್ಯದಲ್ಲಿ=child:ಬಾಲ್ಯ+in | P2 ಆ=that ಸೇತುವೆಯ=bridge+GENITIVE ಮೇಲಿಂದ=on+from | O2 ಮೀನು_ಹಿಡಿಯಲು=fish-verb+INFINITIVE | V2 ಕಲಿಯದವರು=learn+not+NOMINALIZER | P ನಿಮ್ಮಲ್ಲಿ=you-plural+among | C ಯಾರು=who>which ?
      clauses: 2=S
    story.3:
      say: T ನಮ್ಮ=our ಯೌವನದಲ್ಲಿ=youth+in | S ಅದು=it | R ನಮಗೆ=we+DATIVE | V ಆಸರೆಯಾಯಿತು=support:ಆಸರೆಯಾಗು+PAST ; | T2 ಅದರ=its ಮುಪ್ಪಿನಲ್ಲಿ=old-age+in | S2 ನಾವು=we | R2 ಅದಕ್ಕೆ=it+DATIVE | V2 ಆಸರೆಯಾಗಬೇಕು=support:ಆಸರೆಯಾಗು+must .
      clauses: 2=main
    story.4:
      say: T ಭರ್ಜರಿ=resounding ಚಪ್ಪಾಳೆಯ=applause+GENITIVE ನಂತರ=after , | O3 ರಿಪೇರಿಯನ್ನು=repair-noun+ACCUSATIVE | V3 ಯೋಜಿಸಲು=plan-verb+INFINITIVE | S2 ಎಷ್ಟು_ಸಮಯ=how-long | V2 ಹಿಡಿಯುತ್ತದೆ=take-time | L2 ಎಂದು=QUOTATIVE | S ಯಾರೋ=someone | V ಕೇಳಿದರು=ask+PAST .
      clauses: 2=O 3=under-2
    story.5:
      say: T2 ಇಪ್ಪತ್ತು=twenty ವರ್ಷಗಳ=year+PLURAL+GENITIVE ಮೊದಲೇ=earlier | S2 ತಾವು=self:ತಾವು>he | V2 ಮುಗಿಸಿದ್ದ=finish+PAST_PERFECT+RELATIVE | O ಅಚ್ಚುಕಟ್ಟಾದ=meticulous ತಾಂತ್ರಿಕ_ನಕ್ಷೆಗಳನ್ನು=technical-drawing+PLURAL+ACCUSATIVE | S ಸಿಲ್ವಾ_ಅವರು=mr-silva | P ಚೀಲದಿಂದ=bag+from | V ಹೊರತೆಗೆದರು=take-out+PAST>take .
      clauses: 2=in-O
  questions:
    - ಸಿಲ್ವಾ ಅವರು ಕೇಳುಗರಿಗೆ ಏನನ್ನು ನೆನಪಿಸಿದರು? | ಮೀನು ಹಿಡಿಯಲು ಕಲಿತದ್ದನ್ನು. | ಶಾಲೆಗೆ ನಡೆದು ಹೋಗುತ್ತಿದ್ದುದನ್ನು. | ಭಾರೀ ಪ್ರವಾಹವನ್ನು.
    - ಅವರ ಚೀಲದಲ್ಲಿ ಏನಿತ್ತು? | ರಿಪೇರಿಯ ನಕ್ಷೆಗಳು. | ಹೆಂಡತಿಯ ಫೋಟೋಗಳು. | ಸೇತುವೆಯ ಒಂದು ಕಲ್ಲು.

contracts:
  title: ಒಪ್ಪಂದಗಳು
  patterns:
    rights-and-duties:
      name: ಹಕ್ಕು ಮತ್ತು ಕರ್ತವ್ಯಗಳನ್ನು ಹೇಳುವುದು
      shape:
        - E+ಗೆ O V+ಉವ ಹಕ್ಕು ಇದೆ
        - S O V+ತಕ್ಕದ್ದು
      notes: formal-right-with(ಹಕ್ಕು_ಇದೆ) formal-duty-with(-ತಕ್ಕದ್ದು)
      forms: ಪಾಲಿಸಬೇಕು → ಪಾಲಿಸತಕ್ಕದ್ದು
    remote-condition:
      name: ಅಸಂಭವ ಸಂದರ್ಭಕ್ಕೂ ವ್ಯವಸ್ಥೆ ಮಾಡುವುದು
      shape:
        - ಒಂದು ವೇಳೆ S V+ದಲ್ಲಿ S V
        - ಒಂದು ವೇಳೆ S V+ದ ಪಕ್ಷದಲ್ಲಿ S V
      notes: remote-condition-with(-ದಲ್ಲಿ) remote-condition-with(ಪಕ್ಷದಲ್ಲಿ)
      forms: ತಪ್ಪಿದರೆ → ತಪ್ಪಿದಲ್ಲಿ, ತಪ್ಪಿದ ಪಕ್ಷದಲ್ಲಿ
  sentences:
    rights-and-duties.1:
      say: E ಬಾಡಿಗೆದಾರನಿಗೆ=tenant+DATIVE | O2 ತೋಟವನ್ನು=garden+ACCUSATIVE | V2 ಬಳಸುವ=use+RELATIVE | S ಹಕ್ಕೂ=right-entitlement+and>entitled@formal-right-with(ಹಕ್ಕು) , | O3 [ ಅದನ್ನು=it+ACCUSATIVE ] | V3 ನಿರ್ವಹಿಸುವ=maintain+RELATIVE | Sb ಬಾಧ್ಯತೆಯೂ=obligation+and>obliged@formal-duty-with(ಬಾಧ್ಯತೆ) | V ಇದೆ=be .
      clauses: 2=in-S 3=in-Sb
      also: O2 V2 S , O3 V3 Sb E V
      not: ಬಾಡಿಗೆದಾರನಿಗೆ > ಬಾಡಿಗೆದಾರನು / ಬಾಡಿಗೆದಾರನನ್ನು / ಬಾಡಿಗೆದಾರನಿಂದ @experiencer-case(DATIVE)
    rights-and-duties.2:
      say: S ಎಲ್ಲಾ=all ಉದ್ಯೋಗಿಗಳು=employee+PLURAL | O ಪ್ರಯೋಗಾಲಯದ=laboratory+GENITIVE ಕಠಿಣ=stringent ಸುರಕ್ಷತಾ=safety ನಿಯಮಗಳನ್ನು=rule+PLURAL+ACCUSATIVE | V ಪಾಲಿಸತಕ್ಕದ್ದು=comply+must>adhere+require@formal-duty-with(-ತಕ್ಕದ್ದು) .
      also: O S V
      not: ಪಾಲಿಸತಕ್ಕದ್ದು > ಪಾಲಿಸಿತಕ್ಕದ್ದು / ಪಾಲಿಸುವತಕ್ಕದ್ದು / ಪಾಲಿಸತಕ್ಕ @formal-duty-with(ಪಾಲಿಸತಕ್ಕದ್ದು)
    rights-and-duties.3:
      say: S2 ನಾವು=we | O2 ಪ್ರತಿ=every ಬಿಲ್ಲನ್ನೂ=invoice+ACCUSATIVE | T2 ಮೂವತ್ತು=thirty ದಿನಗಳ=day+PLURAL+GENITIVE ಒಳಗೆ=within | V2 ಪಾವತಿಸತಕ್ಕದ್ದು=pay+must@formal-duty-with(-ತಕ್ಕದ್ದು) | L2 ಎಂದು=that-clause | S ಒಪ್ಪಂದ=contract | V ವಿಧಿಸುತ್ತದೆ=stipulate .
      clauses: 2=O
      also: (S (S2 O2 T2)-V2-L2) V
    rights-and-duties.4:
      say: M ಏಕೈಕ=sole ಫಲಾನುಭವಿಯಾಗಿ=beneficiary+as | E ನಿಮಗೆ=you:ನೀವು+DATIVE | O2 ಪಿತ್ರಾರ್ಜಿತ_ಆಸ್ತಿಯನ್ನು=inheritance+ACCUSATIVE | V2 ಸ್ವೀಕರಿಸುವ=accept:ಸ್ವೀಕರಿಸು+RELATIVE ಅಥವಾ=or ನಿರಾಕರಿಸುವ=refuse+RELATIVE | S ಹಕ್ಕು=right-entitlement@formal-right-with(ಹಕ್ಕು_ಇದೆ) | V ಇದೆ=be>have .
      clauses: 2=in-S
      also:
        - (M O2 V2 S E / E M O2 V2 S / O2 V2 S M E) V
        - ಏಕೈಕ ಫಲಾನುಭವಿಯಾಗಿ ನಿಮಗೆ ಪಿತ್ರಾರ್ಜಿತ ಆಸ್ತಿಯನ್ನು ನಿರಾಕರಿಸುವ ಅಥವಾ ಸ್ವೀಕರಿಸುವ ಹಕ್ಕು ಇದೆ.
      not: ನಿಮಗೆ > ನೀವು / ನಿಮ್ಮನ್ನು / ನಿಮ್ಮಿಂದ @experiencer-case(DATIVE)
    rights-and-duties.5:
      say: E ಭಾಗವಹಿಸುವ=take-part+PARTICIPLE>participant ಪ್ರತಿಯೊಬ್ಬರಿಗೂ=every:ಪ್ರತಿಯೊಬ್ಬ+DATIVE | S ಅನಾಮಧೇಯತೆಯ=anonymity+GENITIVE ಹಕ್ಕು=right-entitlement@formal-right-with(ಹಕ್ಕು_ಇದೆ) | V ಇದೆ=be>have ; | S2 ಅದನ್ನು=it+ACCUSATIVE ರಕ್ಷಿಸುವುದು=protect+VERBAL_NOUN | C2 ಸಂಶೋಧಕರ=researcher+PLURAL+GENITIVE ಕರ್ತವ್ಯ=duty@formal-duty-with(ಕರ್ತವ್ಯ) .
      clauses: 2=main
      also: (E S) V ; (S2 C2)
    remote-condition.1:
      say: L2 [ ಒಂದು_ವೇಳೆ=if ] | S2 ಯಾವುದೇ=any ಪಕ್ಷಕಾರರು=party-contract | O2 [ ತಮ್ಮ=their:ತಮ್ಮ ] ಒಪ್ಪಂದದ=contractual ಬಾಧ್ಯತೆಗಳನ್ನು=obligation+PLURAL+ACCUSATIVE | V2 ಪೂರೈಸಲು=fulfill+INFINITIVE | V2b ತಪ್ಪಿದಲ್ಲಿ=fail-to+if@remote-condition-with(-ದಲ್ಲಿ) , | S ಒಪ್ಪಂದ=agreement | T ತಕ್ಷಣ=immediately | V ಕೊನೆಗೊಳ್ಳುತ್ತದೆ=end-verb:ಕೊನೆಗೊಳ್ಳು .
      also:
        - (L2 S2 O2 V2 / S2 L2 O2 V2 / L2 O2 V2 S2) V2b , (S T) V
        - ಒಂದು ವೇಳೆ ಯಾವುದೇ ಪಕ್ಷಕಾರರು ಒಪ್ಪಂದದ ತಮ್ಮ ಬಾಧ್ಯತೆಗಳನ್ನು ಪೂರೈಸಲು ತಪ್ಪಿದಲ್ಲಿ, ಒಪ್ಪಂದ ತಕ್ಷಣ ಕೊನೆಗೊಳ್ಳುತ್ತದೆ.
      not: ತಪ್ಪಿದಲ್ಲಿ > ತಪ್ಪಿನಲ್ಲಿ / ತಪ್ಪಬೇಕು / ತಪ್ಪಲು @remote-condition-with(ತಪ್ಪಿದಲ್ಲಿ)
    remote-condition.2:
      say: S2 [ ನೀವು=you:ನೀವು ] | O2 ಸಾಲವನ್ನು=loan+ACCUSATIVE | T2 ಸಮಯಕ್ಕೆ_ಸರಿಯಾಗಿ=on-time | V2 ತೀರಿಸಲು=repay+INFINITIVE | V2b ತಪ್ಪಿದಲ್ಲಿ=fail-to+if@remote-condition-with(-ದಲ್ಲಿ) , | S ಹೆಚ್ಚುವರಿ=additional ಬಡ್ಡಿ=interest-money | V ಸಂಚಯವಾಗುತ್ತದೆ=accrue .
      also: (S2 O2 T2) V2 V2b , S V
    remote-condition.3:
      say: L2 [ ಒಂದು_ವೇಳೆ=if>unlikely ] | S2 ವಿವಾದ=dispute | V2 ಉದ್ಭವಿಸಿದ=arise+PAST+PARTICIPLE | L2b ಪಕ್ಷದಲ್ಲಿ=case:ಪಕ್ಷ+in@remote-condition-with(ಪಕ್ಷದಲ್ಲಿ) , | S ಸ್ವತಂತ್ರ=independent ತಜ್ಞರೊಬ್ಬರು=expert+INDEFINITE | V ಮಧ್ಯಸ್ಥಿಕೆ_ವಹಿಸುತ್ತಾರೆ=mediate .
      also: S2 L2 V2 L2b , S V
      not: ಉದ್ಭವಿಸಿದ > ಉದ್ಭವಿಸಿತು / ಉದ್ಭವಿಸಲು / ಉದ್ಭವಿಸು @verb-form-before(ಪಕ್ಷದಲ್ಲಿ,PARTICIPLE)
    remote-condition.4:
      say: M2 ವರ್ಣಚಿತ್ರದ=painting+GENITIVE ಸಾಚಾತನದ=authenticity+GENITIVE ಬಗ್ಗೆ=about | S2 [ ಯಾವುದೇ=any ] ಸಂದೇಹ=doubt-noun | V2 ಉದ್ಭವಿಸಿದಲ್ಲಿ=arise+if@remote-condition-with(-ದಲ್ಲಿ) , | S [ ನಾವು=we ] | O ಪೂರ್ಣ=whole:ಪೂರ್ಣ ಬೆಲೆಯನ್ನು=price+ACCUSATIVE | V ಮರುಪಾವತಿಸುತ್ತೇವೆ=refund-verb .
      also: (M2 S2) V2 , (S O) V
      not: ಉದ್ಭವಿಸಿದಲ್ಲಿ > ಉದ್ಭವಿಸಬೇಕು / ಉದ್ಭವಿಸಲು / ಉದ್ಭವಿಸಲ್ಲಿ @remote-condition-with(ಉದ್ಭವಿಸಿದಲ್ಲಿ)
    remote-condition.5:
      say: L2 [ ಒಂದು_ವೇಳೆ=if ] | S2 ಖರೀದಿದಾರರು=buyer+PLURAL | P2 ವ್ಯವಹಾರದಿಂದ=sale:ವ್ಯವಹಾರ+from | V2 ಹಿಂದೆ_ಸರಿದಲ್ಲಿ=withdraw+if@remote-condition-with(-ದಲ್ಲಿ) , | S [ ಅವರು=they ] | O [ ತಮ್ಮ=their:ತಮ್ಮ ] ಮುಂಗಡವನ್ನು=deposit+ACCUSATIVE | M ಶಾಶ್ವತವಾಗಿ=irrevocably | V ಕಳೆದುಕೊಳ್ಳುತ್ತಾರೆ=forfeit .
      also: (L2 S2 P2) V2 , (S O M) V
    story.1:
      say: O2 ತಮ್ಮ=his:ತಮ್ಮ ಬೆಕ್ಕನ್ನು=cat+ACCUSATIVE | P2 ಮಿಯಾಳ=mia+GENITIVE ಬಳಿ=near:ಬಳಿ>with | V2 ಬಿಡುವ=leave-behind+PARTICIPLE | L2 ಮೊದಲು=before | S ಸಿಲ್ವಾ_ಅವರು=mr-silva | R ಅವಳಿಗೆ=she+to | O ವಿವರವಾದ=detailed ಒಪ್ಪಂದವೊಂದನ್ನು=contract+INDEFINITE+ACCUSATIVE | V ಕೊಟ್ಟರು=hand-verb+PAST .
    story.2:
      say: E ಬೆಕ್ಕಿಗೆ=cat+DATIVE | P ಸೋಫಾದ=sofa+GENITIVE ಮೇಲೆ=on | S ಹಕ್ಕು=right-entitlement>entitled | V ಇದೆ=be ; | S2 ನೀವು=you:ನೀವು | T2 ಐದು=five ಗಂಟೆಗೆ=oclock+at | O2 ತಿಂಡಿ=breakfast | V2 ಬಡಿಸತಕ್ಕದ್ದು=serve+obliged .
      clauses: 2=main
    story.3:
      say: S2 ನೀವು=you:ನೀವು | V2 ಏಳಲು=wake-up+INFINITIVE | V2b ತಪ್ಪಿದಲ್ಲಿ=fail-to+if , | S ಬೆಕ್ಕು=cat | M ವಿಳಂಬವಿಲ್ಲದೆ=delay+without | O ತನ್ನ=its:ತನ್ನ ಅಸಮಾಧಾನವನ್ನು=grievance:ಅಸಮಾಧಾನ+ACCUSATIVE | V ವ್ಯಕ್ತಪಡಿಸುತ್ತದೆ=express .
    story.4:
      say: S ಮಿಯಾ=mia | O ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | M ಶ್ರದ್ಧೆಯಿಂದ=diligently | V ಪಾಲಿಸಿದಳು=obey+PAST ; | T2 ಇಡೀ=whole ವಾರ=week | E2 ಅವಳಿಗೆ=she+DATIVE | T2b ಒಮ್ಮೆಯೂ=once+even>never | V2 ತಡವಾಗಲಿಲ್ಲ=late+become+not+PAST .
      clauses: 2=main
    story.5:
      say: S2 ಸಿಲ್ವಾ_ಅವರು=mr-silva | V2 ಹಿಂತಿರುಗಿದಾಗ=return+when-link , | S ಬೆರಗಾಗಿದ್ದ=astonished ಅವಳ=her ಗ್ರಾಹಕರು=client+PLURAL | O3 ಒಪ್ಪಂದವನ್ನು=contract+ACCUSATIVE | V3 ವಿಸ್ತರಿಸುವಂತೆ=prolong+so-that | O ಅವರನ್ನು=he:ಅವರು+ACCUSATIVE | V ಬೇಡಿಕೊಂಡರು=beg+PAST .
      clauses: 3=Ob
  questions:
    - ಒಪ್ಪಂದದ ಪ್ರಕಾರ ಮಿಯಾ ಏನು ಮಾಡಬೇಕಿತ್ತು? | ಐದು ಗಂಟೆಗೆ ತಿಂಡಿ ಬಡಿಸಬೇಕಿತ್ತು. | ತೋಟಕ್ಕೆ ನೀರು ಹಾಕಬೇಕಿತ್ತು. | ಪ್ರತಿ ಸಂಜೆ ಫೋನ್ ಮಾಡಬೇಕಿತ್ತು.
    - ಒಪ್ಪಂದ ಮುಂದುವರಿಯಲಿ ಎಂದು ಗ್ರಾಹಕರು ಏಕೆ ಬಯಸಿದರು? | ಮಿಯಾ ಕೊನೆಗೂ ಸಮಯ ಪಾಲಿಸುತ್ತಿದ್ದಳು. | ಮಿಯಾ ಬೆಲೆ ಇಳಿಸಿದ್ದಳು. | ಅವರಿಗೆ ಬೆಕ್ಕಿನ ಜೊತೆ ಆಡುವುದು ಇಷ್ಟವಾಗಿತ್ತು.

research:
  title: ಸಂಶೋಧನೆ
  patterns:
    to-what-extent:
      name: ಎಷ್ಟರ ಮಟ್ಟಿಗೆ ನಿಜ ಎಂದು ಹೇಳುವುದು
      shape:
        - S ಎಷ್ಟರ ಮಟ್ಟಿಗೆ V ಎಂಬುದನ್ನು S V
        - ಎಷ್ಟರ ಮಟ್ಟಿಗೆ V+ಓ ಅಷ್ಟರ ಮಟ್ಟಿಗೆ C
      notes: extent-with(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ) indirect-question-with(ಎಂಬುದು) relative-correlative(ಎಷ್ಟರ,ಅಷ್ಟರ)
    denying-an-inference:
      name: ಆತುರದ ತೀರ್ಮಾನವನ್ನು ತಿರಸ್ಕರಿಸುವುದು
      shape: S V+ದ ಮಾತ್ರಕ್ಕೆ S C ಎಂದು ಅರ್ಥವಲ್ಲ
      notes: deny-inference-with(ಮಾತ್ರಕ್ಕೆ) verb-form-before(ಮಾತ್ರಕ್ಕೆ,PARTICIPLE)
  sentences:
    to-what-extent.1:
      say: S2 ನಿದ್ದೆಯ=sleep-noun+GENITIVE ಕೊರತೆ=lack-noun | O2 ಬೌದ್ಧಿಕ=cognitive ಸಾಮರ್ಥ್ಯದ=ability+GENITIVE ಮೇಲೆ=on | M2 ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=extent+to@extent-with(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ) | V2 ಪರಿಣಾಮ_ಬೀರುತ್ತದೆ=affect | L2 ಎಂಬುದನ್ನು=that-clause:ಎಂಬುದು+ACCUSATIVE | S ಅಧ್ಯಯನ=study-noun | V ಪರೀಕ್ಷಿಸುತ್ತದೆ=examine .
      clauses: 2=O
      also: (S (S2 O2 M2)-V2-L2) V
      not: ಎಷ್ಟರ ಮಟ್ಟಿಗೆ > ಮಟ್ಟಿಗೆ ಎಷ್ಟರ / ಎಷ್ಟನ್ನು ಮಟ್ಟಿಗೆ / ಎಷ್ಟರ ಮಟ್ಟವನ್ನು @fixed-expression(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ)
    to-what-extent.2:
      say: S2 ಸದ್ದು=noise | O2 ತಿಮಿಂಗಿಲಗಳ=whale+PLURAL+GENITIVE ನಡುವಿನ=between ಸಂವಹನಕ್ಕೆ=communication+DATIVE | M2 ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=extent+to@extent-with(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ) | V2 ಅಡ್ಡಿಪಡಿಸುತ್ತದೆ=hinder | L2 ಎಂಬುದು=that-clause:ಎಂಬುದು | E [ ನಮಗೆ=we+DATIVE ] | T ಇನ್ನೂ=yet | V ಗೊತ್ತಿಲ್ಲ=know+not .
      clauses: 2=S
      also: (E T (S2 O2 M2)-V2-L2) V
    to-what-extent.3:
      say: O2 [ ಒಂದು=INDEFINITE ] ಪ್ರಾಕ್ಕಲ್ಪನೆಯನ್ನು=hypothesis+ACCUSATIVE | M2 ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=extent+to | V2 ಪರೀಕ್ಷಿಸಬಹುದೋ=test-verb+can , | M ಅಷ್ಟರ=so-degree+GENITIVE@relative-correlative(ಎಷ್ಟರ,ಅಷ್ಟರ) ಮಟ್ಟಿಗೆ=extent+to ಮಾತ್ರ=only | S [ ಅದು=it ] | C ಉಪಯುಕ್ತ=useful .
      also: (O2 M2) V2 , (M S) C
      not: ಪರೀಕ್ಷಿಸಬಹುದೋ > ಪರೀಕ್ಷಿಸಬಹುದೇ / ಪರೀಕ್ಷಿಸಲು / ಪರೀಕ್ಷಿಸುವ @fixed-pair(ಎಷ್ಟರ,-ಓ)
    to-what-extent.4:
      say: S2 ನನ್ನದೇ=my+own ಪೂರ್ವಗ್ರಹಗಳು=preconception+PLURAL | O2 ಫಲಿತಾಂಶಗಳನ್ನು=result+PLURAL+ACCUSATIVE | M2 ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=degree+to@extent-with(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ) | V2 ತಿರುಚಬಹುದು=skew+can | L2 ಎಂಬುದನ್ನು=that-clause:ಎಂಬುದು+ACCUSATIVE | S [ ನಾನು=i ] | V ಕಡಿಮೆ_ಅಂದಾಜಿಸಿದ್ದೆ=underestimate+PAST_PERFECT .
      clauses: 2=O
      also: (S (S2 O2 M2)-V2-L2) V
    to-what-extent.5:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ಮುನ್ಸೂಚನೆಗಳ=forecast+PLURAL+GENITIVE ನಿಖರತೆ=accuracy | O ಸ್ಥಳೀಯ=local ಹವಾಮಾನದ=meteorological ದತ್ತಾಂಶವನ್ನು=data+ACCUSATIVE | M ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=extent+to@extent-with(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ) | V ಅವಲಂಬಿಸಿದೆ=depend ?
      also: (S O M) V
      not: ಎಷ್ಟರ ಮಟ್ಟಿಗೆ > ಮಟ್ಟಿಗೆ ಎಷ್ಟರ / ಏನು ಮಟ್ಟಿಗೆ / ಎಷ್ಟರ ಮಟ್ಟದ @fixed-expression(ಎಷ್ಟರ_ಮಟ್ಟಿಗೆ)
    denying-an-inference.1:
      say: P2 ಎರಡು=two ವಿಷಯಗಳ=thing:ವಿಷಯ+PLURAL+GENITIVE ನಡುವೆ=between | S2 ಪರಸ್ಪರ_ಸಂಬಂಧ=correlation | V2 ಇದ್ದ=be+PARTICIPLE | L2 ಮಾತ್ರಕ್ಕೆ=only+because@deny-inference-with(ಮಾತ್ರಕ್ಕೆ) | S3 ಒಂದು=one | M3 ಇನ್ನೊಂದಕ್ಕೆ=other:ಇನ್ನೊಂದು+for | C3 ಕಾರಣ=reason>cause | L3 ಎಂದು=that-clause | C ಅರ್ಥವಲ್ಲ=meaning+not>mean+not .
      clauses: 3=S
      also: P2 S2 V2 L2 M3 S3 C3 L3 C
      not: ಇದ್ದ > ಇದೆ / ಇರಲು / ಇದ್ದು @verb-form-before(ಮಾತ್ರಕ್ಕೆ,PARTICIPLE)
    denying-an-inference.2:
      say: S2 [ ಒಬ್ಬ=INDEFINITE ] ಖ್ಯಾತ=eminent ಪ್ರಾಧ್ಯಾಪಕರು=professor | O2 [ ಒಂದು=INDEFINITE ] ಸಿದ್ಧಾಂತವನ್ನು=theory+ACCUSATIVE | V2 ಬೆಂಬಲಿಸಿದ=support+PARTICIPLE | L2 ಮಾತ್ರಕ್ಕೆ=only+because@deny-inference-with(ಮಾತ್ರಕ್ಕೆ) | S3 [ ಅದು=it ] | C3 ಸರಿ=correct | L3 ಎಂದು=that-clause | C ಅರ್ಥವಲ್ಲ=meaning+not>mean+not .
      clauses: 3=S
      also: O2 S2 V2 L2 S3 C3 L3 C
      not: ಮಾತ್ರಕ್ಕೆ > ಮಾತ್ರ / ಮಾತ್ರವಲ್ಲ / ಏಕೆಂದರೆ @deny-inference-with(ಮಾತ್ರಕ್ಕೆ)
    denying-an-inference.3:
      say: S ಬದಲಾವಣೆ=change-noun | X ಬಹುತೇಕ=almost | V ಗಮನಕ್ಕೆ_ಬರುವುದಿಲ್ಲ=imperceptible+be , | L2 [ ಆದರೆ=but ] ಅಷ್ಟು=so-degree ಮಾತ್ರಕ್ಕೆ=only+because@deny-inference-with(ಅಷ್ಟು_ಮಾತ್ರಕ್ಕೆ) | S3 [ ನಾವು=we ] | O3 [ ಅದನ್ನು=it+ACCUSATIVE ] | V3 ಕಡೆಗಣಿಸಬಹುದು=ignore+can | L3 ಎಂದು=that-clause | C2 ಅರ್ಥವಲ್ಲ=meaning+not>follow-logically+not .
      clauses: 2=main 3=S2
      also: S X V , L2 O3 S3 V3 L3 C2
    denying-an-inference.4:
      say: S2 ಈ=this ಪ್ರಾಚ್ಯವಸ್ತುಗಳು=artifact+PLURAL | P2 ಇಲ್ಲಿ=here | V2 ಸಿಕ್ಕಿದ=find+PARTICIPLE | L2 ಮಾತ್ರಕ್ಕೆ=only+because@deny-inference-with(ಮಾತ್ರಕ್ಕೆ) | S3 [ ಅವು=they:ಅವು ] | P3 ಇಲ್ಲೇ=here+EMPHASIS | V3 ತಯಾರಾದವು=make:ತಯಾರಾಗು+PASSIVE+PAST | L3 ಎಂದು=that-clause | V ಸಾಬೀತಾಗುವುದಿಲ್ಲ=prove:ಸಾಬೀತಾಗು+not .
      clauses: 3=S
      also: P2 S2 V2 L2 S3 P3 V3 L3 V
      not: ಸಿಕ್ಕಿದ > ಸಿಕ್ಕಿದವು / ಸಿಗಲು / ಸಿಕ್ಕಿ @verb-form-before(ಮಾತ್ರಕ್ಕೆ,PARTICIPLE)
    denying-an-inference.5:
      say: M ಇಂತಹ=such ಅತ್ಯಲ್ಪ=meager ಸಾಕ್ಷ್ಯದಿಂದ=evidence+from | S2 ಈ=this ಆಹಾರ_ಸಂಯೋಜಕ=food-additive | C2 ಹಾನಿಕರವಲ್ಲ=detrimental+not>harmless | L2 ಎಂದು=that-clause | V ತೀರ್ಮಾನಿಸಲಾಗದು=conclude+can+not@deny-inference-with(ತೀರ್ಮಾನಿಸಲಾಗದು) .
      clauses: 2=O
      also: S2 C2 L2 M V
    story.1:
      say: S2 ಬಣ್ಣ=color | O2 ಜೇನುನೊಣಗಳ=bee+PLURAL+GENITIVE ವರ್ತನೆಯ=behavior+GENITIVE ಮೇಲೆ=on | M2 ಎಷ್ಟರ=how-much+GENITIVE ಮಟ್ಟಿಗೆ=extent+to | V2 ಪ್ರಭಾವ_ಬೀರುತ್ತದೆ=influence-verb | L2 ಎಂಬುದನ್ನು=that-clause:ಎಂಬುದು+ACCUSATIVE | S ನೀನಾ=nina | V ಅಳೆಯುತ್ತಿದ್ದಳು=measure+IMPERFECT .
      clauses: 2=O
    story.2:
      say: S2 ಬಹುತೇಕ=almost ಎಲ್ಲಾ=all>every ಜೇನುನೊಣಗಳೂ=bee+PLURAL | P2 ಸಾರಾಳ=sara+GENITIVE ಬೇಲಿಯ=fence+GENITIVE ಪಕ್ಕದ=next-to ನೀಲಿ=blue ಹೂಗಳತ್ತ=flower+PLURAL+toward | V2 ಹಾರುತ್ತಿದ್ದುದರಿಂದ=fly+because , | S ಅವಳ=her ಫಲಿತಾಂಶಗಳು=result+PLURAL | C ನಿಸ್ಸಂದಿಗ್ಧವಾಗಿ=unequivocal | V ತೋರಿದವು=seem+PAST .
    story.3:
      say: S2 ಅವು=they:ಅವು | P2 ಅಲ್ಲಿ=there | V2 ಸೇರಿದ=gather+PARTICIPLE | L2 ಮಾತ್ರಕ್ಕೆ=only+because | E3 ಅವುಗಳಿಗೆ=they:ಅವು+DATIVE | S3 ನೀಲಿಯೇ=blue+EMPHASIS | C3 ಇಷ್ಟ=like:ಇಷ್ಟ>prefer | L3 ಎಂದು=that-clause | V ಸಾಬೀತಾಗುವುದಿಲ್ಲ=prove:ಸಾಬೀತಾಗು+not .
      clauses: 3=S
    story.4:
      say: S2 ಸಾರಾಳ=sara+GENITIVE ಪುಟ್ಟ=small:ಪುಟ್ಟ ಮಗಳು=daughter | R2 ಜೇನುನೊಣಗಳಿಗೆ=bee+PLURAL+to | M2 ಕದ್ದುಮುಚ್ಚಿ=surreptitiously | O2 ಸಕ್ಕರೆ=sugar ನೀರು=water | V2 ಕೊಡುತ್ತಿದ್ದಳು=give+IMPERFECT>serve | L2 ಎಂದು=that-clause | V ತಿಳಿದುಬಂತು=turn-out+PAST .
      clauses: 2=S
    story.5:
      say: S ನೀನಾ=nina | O2 ತನ್ನ=her:ತನ್ನ ಅಧ್ಯಯನ_ವಿಧಾನವನ್ನು=methodology+ACCUSATIVE | V2 ಪರಿಷ್ಕರಿಸಿ=revise+CONVERB , | P ಪ್ರಕಟಿತ=publish+PARTICIPLE ಲೇಖನದಲ್ಲಿ=article+in | R ತನ್ನ=her:ತನ್ನ ಅತ್ಯಂತ=most ಕಿರಿಯ=young:ಕಿರಿಯ ಸಹೋದ್ಯೋಗಿಗೆ=colleague+to | V ಧನ್ಯವಾದ_ಹೇಳಿದಳು=thank+PAST .
  questions:
    - ಜೇನುನೊಣಗಳು ಬೇಲಿಯ ಬಳಿ ಏಕೆ ಸೇರುತ್ತಿದ್ದವು? | ಮಗುವೊಂದು ಸಕ್ಕರೆ ನೀರು ಕೊಡುತ್ತಿತ್ತು. | ಅವುಗಳಿಗೆ ನೀಲಿ ಹೂಗಳು ಇಷ್ಟವಾಗಿದ್ದವು. | ಅಲ್ಲಿ ಗಾಳಿ ಇರಲಿಲ್ಲ.
    - ನೀನಾ ಲೇಖನದಲ್ಲಿ ಯಾರಿಗೆ ಧನ್ಯವಾದ ಹೇಳಿದಳು? | ಸಾರಾಳ ಮಗಳಿಗೆ. | ತನ್ನ ಪ್ರಾಧ್ಯಾಪಕರಿಗೆ. | ಸಿಲ್ವಾ ಅವರಿಗೆ.

diplomacy:
  title: ನಯ-ನಾಜೂಕು
  patterns:
    softened-disagreement:
      name: ಮೃದುವಾಗಿ ಭಿನ್ನಾಭಿಪ್ರಾಯ ಹೇಳುವುದು
      shape:
        - ತಪ್ಪು ತಿಳಿಯಬೇಡಿ , S V+ಏನೋ ಎಂದು ಅನಿಸುತ್ತದೆ
        - S C ಇರಬಹುದು , ಆದರೆ … V
      notes: soften-with(-ಏನೋ) soften-with(ಇರಬಹುದು)
      forms: ಆಗಬಹುದು → ಆಗಬಹುದೇನೋ
    tactful-refusal:
      name: ನಯವಾಗಿ ನಿರಾಕರಿಸುವುದು
      shape:
        - O V+ಅರೂ , V+ಬೇಕಾಗಿದೆ
        - … ಎಂದು ತಿಳಿಸಲು ವಿಷಾದಿಸುತ್ತೇವೆ
      notes: tactful-refusal-with(-ಬೇಕಾಗಿದೆ) tactful-refusal-with(ತಿಳಿಸಲು_ವಿಷಾದಿಸುತ್ತೇವೆ) although-with(-ಅರೂ)
  sentences:
    softened-disagreement.1:
      say: X ತಪ್ಪು_ತಿಳಿಯಬೇಡಿ=with-all-due-respect , | S2 ಈ=this ತಂತ್ರ=tactic | M2 ಸ್ವಲ್ಪಮಟ್ಟಿಗೆ=somewhat | C2 ತಿರುಗುಬಾಣ=counterproductive:ತಿರುಗುಬಾಣ | V2 ಆಗಬಹುದೇನೋ=become+may+perhaps@soften-with(-ಏನೋ) | L2 [ ಎಂದು=that-clause>whether ] | E [ ನನಗೆ=i+DATIVE ] | V ಅನಿಸುತ್ತದೆ=feel>wonder .
      clauses: 2=S
      also: X , (E (S2 M2)-C2-V2-L2) V
      not: ಆಗಬಹುದೇನೋ > ಆಗಬಹುದಾದ / ಆಗಲೇನೋ / ಆಗಿಬಹುದೇನೋ @soften-with(ಆಗಬಹುದೇನೋ)
    softened-disagreement.2:
      say: S ನಿನ್ನ=your ಹತಾಶೆ=frustration | E [ ನನಗೆ=i+DATIVE ] | V ಅರ್ಥವಾಗುತ್ತದೆ=understand , | L2 ಆದರೆ=but | S3 ಅವನು=he | M3 ದುರುದ್ದೇಶದಿಂದ=malice+because-of | V3 ವರ್ತಿಸಿದನು=act+PAST | L3 ಎಂದು=that-clause | E2 [ ನನಗೆ=i+DATIVE ] | V2 ಖಚಿತವಿಲ್ಲ=certain+be+not@soften-with(ಖಚಿತವಿಲ್ಲ) .
      clauses: 2=main 3=S2
      also: (S E) V , L2 (E2 S3-M3-V3-L3) V2
    softened-disagreement.3:
      say: S ನೀನು=you ಹೇಳುವುದು=say+VERBAL_NOUN | C ಸರಿ=right-person | V ಇರಬಹುದು=be+may@soften-with(ಇರಬಹುದು) , | L2 ಆದರೆ=but | S2 [ ಇನ್ನಷ್ಟು=more:ಇನ್ನಷ್ಟು ] ಸೌಹಾರ್ದಯುತ=conciliatory ಧಾಟಿ=tone | R2 [ ನಮಗೆ=we+DATIVE ] | M2 ಹೆಚ್ಚು=more | V2 ಸಹಾಯ_ಮಾಡುವುದಿಲ್ಲವೇ=help+not+QUESTION ?
      clauses: 2=main
      also:
        - S C V , L2 R2 S2 M2 V2
        - ನೀನು ಹೇಳುವುದು ಸರಿ ಇರಬಹುದು, ಆದರೆ ಹೆಚ್ಚು ಸೌಹಾರ್ದಯುತ ಧಾಟಿ ನಮಗೆ ಇನ್ನಷ್ಟು ಸಹಾಯ ಮಾಡುವುದಿಲ್ಲವೇ?
      not: ಸಹಾಯ_ಮಾಡುವುದಿಲ್ಲವೇ > ಸಹಾಯ_ಮಾಡುವುದಿಲ್ಲ @question-with(-ಏ) / ಇಲ್ಲ ಸಹಾಯ_ಮಾಡಲೇ / ಸಹಾಯ_ಮಾಡಲೇ ಇಲ್ಲ @soften-with(-ಉವುದಿಲ್ಲವೇ)
    softened-disagreement.4:
      say: S [ ನಾವು=we ] | O [ ಈ=this ] ವಿಷಯವನ್ನು=matter+ACCUSATIVE | M ಕೊಂಚ=slightly@soften-with(ಕೊಂಚ) ಬೇರೆ_ರೀತಿ=differently | V ನೋಡುತ್ತೇವೆ=see , | L2 ಏಕೆಂದರೆ=because | S2 ಲಾಭದಾಯಕತೆ=profitability | C2 ನಮ್ಮ=our ಏಕೈಕ=sole ಕಾಳಜಿ=concern | V2 ಅಲ್ಲ=be+not:ಅಲ್ಲ .
      also: (S O) M V , L2 (S2 C2) V2
    softened-disagreement.5:
      say: X [ ಬಹುಶಃ=perhaps ] | S ನನ್ನದೇ=my+EMPHASIS>i ತಪ್ಪು=mistake>mistaken | V ಇರಬಹುದು=be+may@soften-with(ಇರಬಹುದು) , | L2 ಆದರೆ=but | S2 ಈ=this ಅಂಕಿಅಂಶಗಳು=figure-number+PLURAL | O3 ನಿಮ್ಮ=your:ನಿಮ್ಮ ಹೇಳಿಕೆಯನ್ನು=claim-noun+ACCUSATIVE | V3 ಪುಷ್ಟೀಕರಿಸುವಂತೆ=substantiate+as-if | V2 ತೋರುವುದಿಲ್ಲ=seem+not .
      clauses: 2=main 3=C2
      also: X S V , L2 O3 S2 V3 V2
      not: ಪುಷ್ಟೀಕರಿಸುವಂತೆ > ಪುಷ್ಟೀಕರಿಸಲು / ಪುಷ್ಟೀಕರಿಸುವ / ಪುಷ್ಟೀಕರಿಸು @seeming-with(-ಅಂತೆ_ತೋರು)
    tactful-refusal.1:
      say: O2 ನಿಮ್ಮ=your:ನಿಮ್ಮ ಉದಾರ=generous ಪ್ರಸ್ತಾಪವನ್ನು=proposition+ACCUSATIVE | V2 ಮೆಚ್ಚಿದರೂ=appreciate+although , | S [ ನಾನು=i ] | O [ ಅದನ್ನು=it+ACCUSATIVE ] | M [ ವಿಷಾದದಿಂದ=regret:ವಿಷಾದ+with ] | V ನಿರಾಕರಿಸಬೇಕಾಗಿದೆ=decline+must@tactful-refusal-with(-ಬೇಕಾಗಿದೆ) .
      also: (O2 V2 , (S O M) / (S O2) V2 , (O M)) V
      not: ಮೆಚ್ಚಿದರೂ > ಮೆಚ್ಚಿದರೆ / ಮೆಚ್ಚಲು / ಮೆಚ್ಚುರೂ @although-with(ಮೆಚ್ಚಿದರೂ)
    tactful-refusal.2:
      say: T2 ಈ=this ವರ್ಷ=year | R3 ನಿಮ್ಮ=your:ನಿಮ್ಮ ಉತ್ಸವಕ್ಕೆ=festival+to | V3 ಸಹಾಯಧನ_ನೀಡುವ=subsidize+RELATIVE | P2 ಸ್ಥಿತಿಯಲ್ಲಿ=state+in>able | S2 [ ನಾವು=we ] | V2 ಇಲ್ಲ=be+not | L2 ಎಂದು=that-clause | V [ ತಿಳಿಸಲು=tell:ತಿಳಿಸು ] ವಿಷಾದಿಸುತ್ತೇವೆ=regret+we@tactful-refusal-with(ತಿಳಿಸಲು_ವಿಷಾದಿಸುತ್ತೇವೆ) .
      clauses: 2=O 3=in-P2
      also: ((S2 T2 R3) V3 P2 V2 L2 / (T2 R3) V3 P2 (S2 V2-L2)) V
    tactful-refusal.3:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ನಂಬಿಕೆ=trust-noun | O [ ನನ್ನ=my>i ] ಮನಸ್ಸನ್ನು=mind+ACCUSATIVE>touched | V ಮುಟ್ಟಿದೆ=touch+PERFECT>touched , | L2 ಆದರೆ=but | S3 ನಾನು=i | C3 ಮಧ್ಯವರ್ತಿ=intermediary | V3 ಆಗದಿರುವುದೇ=become+not+VERBAL_NOUN>act+not | C2 ಒಳ್ಳೆಯದು=good>prefer@tactful-refusal-with(-ಅದಿರುವುದೇ_ಒಳ್ಳೆಯದು) .
      clauses: 2=main 3=S2
      also: O S V , L2 S3 C3 V3 C2
      not: ಆಗದಿರುವುದೇ > ಆಗುವುದಿಲ್ಲ / ಆಗದ / ಆಗಬೇಡ @verb-form-before(ಒಳ್ಳೆಯದು,VERBAL_NOUN)
    tactful-refusal.4:
      say: S [ ನಾನು=i ] | O ಸಂಕಲನವನ್ನು=anthology+ACCUSATIVE | M ಸಂತೋಷದಿಂದ=gladly | V ಸಂಪಾದಿಸುತ್ತಿದ್ದೆ=edit:ಸಂಪಾದಿಸು+CONDITIONAL , | L2 ಆದರೆ=but | X2 ದುರದೃಷ್ಟವಶಾತ್=unfortunately@tactful-refusal-with(ದುರದೃಷ್ಟವಶಾತ್) | S2 ನನ್ನ=my ವೇಳಾಪಟ್ಟಿ=schedule | V2 ತುಂಬಿದೆ=full+be .
      clauses: 2=main
      also: (S O M) V , L2 (X2 S2) V2
    tactful-refusal.5:
      say: M2 ಭವಿಷ್ಯದ=future-adj ಸಹಯೋಗಕ್ಕೆ=collaboration+to | S2 [ ನಮ್ಮ=our>we ] ಅಭ್ಯಂತರ=averse:ಅಭ್ಯಂತರ | V2 ಇಲ್ಲದಿದ್ದರೂ=be+not+although , | X ದುರದೃಷ್ಟವಶಾತ್=unfortunately@tactful-refusal-with(ದುರದೃಷ್ಟವಶಾತ್) | O ಈ=this ಷರತ್ತುಗಳನ್ನು=terms+ACCUSATIVE | S [ ನಾವು=we ] | V ಒಪ್ಪಿಕೊಳ್ಳಲಾರೆವು=accept+can+not .
      also: M2 S2 V2 , (X O S) V
      not: ಒಪ್ಪಿಕೊಳ್ಳಲಾರೆವು > ಒಪ್ಪಿಕೊಳ್ಳಲಾರರು / ಒಪ್ಪಿಕೊಳ್ಳಲಾರದು / ಒಪ್ಪಿಕೊಳ್ಳಲಾರಳು @verb-agrees
    story.1:
      say: O2 ತನ್ನನ್ನು=self+ACCUSATIVE | C2 ಗಿಟಾರಿನ=guitar+GENITIVE ಮಹಾನ್_ಕಲಾವಿದ=virtuoso ಎಂದು=QUOTATIVE | V2 ಭಾವಿಸಿದ್ದ=consider-regard+RELATIVE | S ಒಮರ್=omar | T ಪ್ರತಿ=every ಸಂಜೆ=evening | P ಟಾಮ್‌ನ=tom+GENITIVE ರೆಸ್ಟೋರೆಂಟಿನಲ್ಲಿ=restaurant+in | V ನುಡಿಸಲು=play-music+INFINITIVE | Vb ಮುಂದಾದನು=offer:ಮುಂದಾಗು+PAST .
      clauses: 2=in-S
    story.2:
      say: O2 ನಿನ್ನ=your ಪ್ರಸ್ತಾಪಕ್ಕೆ=offer-noun+DATIVE | M2 ಎಷ್ಟೇ=how-much+no-matter | V2 ಬೆಲೆ_ಕೊಟ್ಟರೂ=value-verb+although , | P ನಿನ್ನ=your ಕುಟುಂಬದಿಂದ=family+from | O ನಿನ್ನ=your ಒಡನಾಟವನ್ನು=companionship+ACCUSATIVE | S ನಾನು=i | V ಕಸಿದುಕೊಳ್ಳಲಾರೆ=deprive+can+not .
    story.3:
      say: S ನಿನ್ನ=your ಕಾಳಜಿ=concern>thoughtful | C ದೊಡ್ಡದು=big>thoughtful , | L2 ಆದರೆ=but | X2 ಬಹುಶಃ=perhaps | S2 ನೀನು=you | O2 ನಮ್ಮ=our ತ್ಯಾಗವನ್ನು=sacrifice+ACCUSATIVE | M2 ಕೊಂಚ=slightly | V2 ಅತಿಯಾಗಿ_ಅಂದಾಜಿಸುತ್ತಿದ್ದೀಯ=overestimate+PROGRESSIVE .
      clauses: 2=main
    story.4:
      say: S2 ಒಮರ್‌ನ=omar+GENITIVE ಶೋಕಗೀತೆಗಳು=melancholy+song:ಶೋಕಗೀತೆ+PLURAL | T2 ಒಮ್ಮೆ=once | O2 ಇಬ್ಬರು=two:ಇಬ್ಬರು ಗ್ರಾಹಕರನ್ನು=customer+PLURAL+ACCUSATIVE | V2 ಅಳುವಂತೆ=cry+so-that ಮಾಡಿದ್ದವು=make+PAST_PERFECT | L2 ಎಂದು=that-clause | S ಟಾಮ್=tom | T ಕೊನೆಗೂ=finally | V ಒಪ್ಪಿಕೊಂಡನು=confess+PAST .
      clauses: 2=O
    story.5:
      say: T ಈಗ=now | S ಒಮರ್=omar | Tb ಮುಚ್ಚುವ_ಸಮಯದಲ್ಲಿ=closing-time+at ಮಾತ್ರ=only | V ನುಡಿಸುತ್ತಾನೆ=play-music ; | S2 ಅತಿಥಿಗಳು=guest+PLURAL | T2 ಕೆಲವೇ=few ನಿಮಿಷಗಳಲ್ಲಿ=minute+PLURAL+within | V2 ಚದುರುತ್ತಾರೆ=disperse .
      clauses: 2=main
  questions:
    - ಟಾಮ್ ಮೊದಲು ಏಕೆ ನಿರಾಕರಿಸಿದನು? | ಒಮರ್‌ನ ಹಾಡು ಕೇಳಿ ಗ್ರಾಹಕರು ಅತ್ತಿದ್ದರು. | ಒಮರ್ ತೀರಾ ಹೆಚ್ಚು ಹಣ ಕೇಳಿದ್ದನು. | ರೆಸ್ಟೋರೆಂಟ್ ತೀರಾ ಚಿಕ್ಕದಾಗಿತ್ತು.
    - ಈಗ ಒಮರ್ ಯಾವಾಗ ನುಡಿಸುತ್ತಾನೆ? | ಮುಚ್ಚುವ ಸಮಯದಲ್ಲಿ. | ಮಧ್ಯಾಹ್ನದ ಊಟದ ಸಮಯದಲ್ಲಿ. | ಹುಟ್ಟುಹಬ್ಬಗಳಲ್ಲಿ ಮಾತ್ರ.

literature:
  title: ಸಾಹಿತ್ಯ
  patterns:
    setting-a-scene:
      name: ದೃಶ್ಯವನ್ನು ಕಟ್ಟಿಕೊಡುವುದು
      shape:
        - P S V+ಉತ್ತಿತ್ತು
        - P S+ಒಂದು V+ಇತ್ತು
      notes: imperfective-for-ongoing place-first indefinite-new(-ಒಂದು)
      forms:
        - ಒಂದು ಮನೆ → ಮನೆಯೊಂದು
        - ಬೀಸು → ಬೀಸುತ್ತಿತ್ತು
    foreshadowing:
      name: ಮುಂದೆ ಬರುವುದರ ಸುಳಿವು ಕೊಡುವುದು
      shape:
        - S O V+ಅಲಿದೆ ಎಂದು E ತಿಳಿದಿರಲಿಲ್ಲ
        - T S O V+ಅಲಿತ್ತು
      notes: foreshadow-with(-ಅಲಿತ್ತು) future-with(-ಅಲಿದೆ)
      forms: ಆಗು → ಆಗಲಿದೆ → ಆಗಲಿತ್ತು
  sentences:
    setting-a-scene.1:
      say: P ಬೆಳದಿಂಗಳಲ್ಲಿ=moonlight+in | S ಕೆರೆ=lake | V ಮಿನುಗುತ್ತಿತ್ತು=shimmer+IMPERFECT@imperfective-for-ongoing , | S2 ದೂರದ=distant ಗಂಟೆಯ=bell+GENITIVE ನಾದ=noise:ನಾದ | P2 ಕಣಿವೆಯಲ್ಲಿ=valley+in | V2 ಪ್ರತಿಧ್ವನಿಸುತ್ತಿತ್ತು=echo-verb+IMPERFECT .
      clauses: 2=main
      also: (P S) V , (S2 P2) V2
      not: ಮಿನುಗುತ್ತಿತ್ತು > ಮಿನುಗುತ್ತಿದ್ದಳು / ಮಿನುಗುತ್ತಿದ್ದವು @verb-agrees / ಮಿನುಗಲಿದೆ @tense-matches-time
    setting-a-scene.2:
      say: P ಹಣ್ಣಿನ_ತೋಟದ=orchard+GENITIVE ಕೊನೆಯಲ್ಲಿ=end+at | S2 ಶಿಥಿಲವಾದ=rickety ಮರದ=wooden ಮೆಟ್ಟಿಲು=staircase | V2 ಇರುವ=be+RELATIVE>with | S ನಿರಾಡಂಬರ=austere ಮನೆಯೊಂದು=house+INDEFINITE@indefinite-new(-ಒಂದು) | V ನಿಂತಿತ್ತು=stand+PAST .
      clauses: 2=in-S
      also:
        - S2 V2 S P V
        - ಹಣ್ಣಿನ ತೋಟದ ಕೊನೆಯಲ್ಲಿ ಮರದ ಶಿಥಿಲವಾದ ಮೆಟ್ಟಿಲು ಇರುವ ನಿರಾಡಂಬರ ಮನೆಯೊಂದು ನಿಂತಿತ್ತು.
    setting-a-scene.3:
      say: P2 ಹೊರಗೆ=outside-adv | S2 ಬಿರುಗಾಳಿ=gale | V2 ಬೀಸುತ್ತಿದ್ದರೆ=blow+while@whereas-with(-ಅರೆ) , | P ಒಳಗೆ=inside-adv | S ಪ್ರಯಾಣಿಕರು=traveler+PLURAL | Pb ಮಿಣುಗುವ=flicker+PARTICIPLE ಮೇಣದಬತ್ತಿಯ=candle+GENITIVE ಸುತ್ತ=around | V ಮುದುಡಿ=huddle ಕುಳಿತಿದ್ದರು=sit+PAST .
      also: (P2 S2) V2 , (P S Pb) V
      not: ಮೇಣದಬತ್ತಿಯ > ಮೇಣದಬತ್ತಿಯನ್ನು / ಮೇಣದಬತ್ತಿಯಲ್ಲಿ / ಮೇಣದಬತ್ತಿಯಿಂದ @postposition-takes-case(ಸುತ್ತ,GENITIVE)
    setting-a-scene.4:
      say: P ಮಲಗಿದ್ದ=sleep+PARTICIPLE ಊರಿನ=town+GENITIVE ಮೇಲೆ=over ಎತ್ತರದಲ್ಲಿ=high-adv , | Pb ಅಲಂಕೃತ=ornate ಕಬ್ಬಿಣದ=iron+GENITIVE ಬಾಲ್ಕನಿಯಲ್ಲಿ=balcony+in | S ಏಕಾಂಗಿ=solitary ಗೂಬೆಯೊಂದು=owl+INDEFINITE@indefinite-new(-ಒಂದು) | V ಕೂತಿತ್ತು=perch+PAST .
      also:
        - (P S Pb / S P Pb) V
        - ಮಲಗಿದ್ದ ಊರಿನ ಮೇಲೆ ಎತ್ತರದಲ್ಲಿ, ಕಬ್ಬಿಣದ ಅಲಂಕೃತ ಬಾಲ್ಕನಿಯಲ್ಲಿ ಏಕಾಂಗಿ ಗೂಬೆಯೊಂದು ಕೂತಿತ್ತು.
      not: ಕೂತಿತ್ತು > ಕೂತಿದ್ದವು / ಕೂತಿದ್ದರು / ಕೂತಿದ್ದೆ @verb-agrees
    setting-a-scene.5:
      say: S ಉಬ್ಬರ=tide | V ಇಳಿಯುತ್ತಿತ್ತು=ebb+IMPERFECT@imperfective-for-ongoing , | P2 ಖಾಲಿ=empty ಬಂದರಿನಲ್ಲಿ=harbor+in | S2 ಉಪ್ಪಿನ=salt+GENITIVE ವಾಸನೆ=smell-noun | V2 ಬರುತ್ತಿತ್ತು=come+IMPERFECT>smell .
      clauses: 2=main
      also: S V , S2 P2 V2 / P2 S2 V2 , S V
    foreshadowing.1:
      say: S2 ಈ=this ಕ್ಷುಲ್ಲಕ_ವಿಷಯ=trifle | O2 ತನ್ನ=her:ತನ್ನ ಜೀವನದ=life+GENITIVE ದಿಕ್ಕನ್ನೇ=course-direction+EMPHASIS | V2 ಬದಲಿಸಲಿದೆ=change+FUTURE@foreshadow-with(-ಅಲಿದೆ) | L2 ಎಂದು=that-clause | E ಅವಳಿಗೆ=she+DATIVE | V ತಿಳಿದಿರಲಿಲ್ಲ=know:ತಿಳಿ+not+PAST .
      clauses: 2=S
      also: (E (S2 O2)-V2-L2) V
      not: ಬದಲಿಸಲಿದೆ > ಬದಲಾಗಲಿದೆ @transitive-pair(ಬದಲಾಗು,ಬದಲಿಸು) / ಬದಲಿಸಲಿದ್ದಾಳೆ / ಬದಲಿಸಲಿವೆ @verb-agrees
    foreshadowing.2:
      say: T ವರ್ಷಗಳ=year+PLURAL+GENITIVE ನಂತರ=later | S [ ಅವನು=he ] | O2 ಅವಳ=her ನಿಗೂಢ=inscrutable ಮುಗುಳ್ನಗೆಯನ್ನು=smile-noun+ACCUSATIVE | V2 ನೆನೆದು=remember:ನೆನೆ+CONVERB , | Tb ಕೊನೆಗೂ=finally | O ಅದರ=its ಅರ್ಥವನ್ನು=meaning+ACCUSATIVE | V ಅರಿಯಲಿದ್ದನು=understand:ಅರಿ+FUTURE+PAST@foreshadow-with(-ಅಲಿದ್ದನು) .
      also: ((T S) O2 V2 , (Tb O) / T O2 V2 , (S Tb O)) V
      not: ಅರಿಯಲಿದ್ದನು > ಅರಿಯಲಿತ್ತು / ಅರಿಯಲಿದ್ದಳು / ಅರಿಯಲಿದ್ದೆವು @verb-agrees
    foreshadowing.3:
      say: S2 [ ಆ=that ] ತುಂತುರು=gentle:ತುಂತುರು ಮಳೆ=rain | C2 ಶತಮಾನದ=century+GENITIVE ಮಹಾಪ್ರವಾಹದ=flood:ಮಹಾಪ್ರವಾಹ+GENITIVE ಮುನ್ಸೂಚನೆ=forecast>herald@foreshadow-with(ಮುನ್ಸೂಚನೆ) | L2 ಎಂದು=that-clause | T ಆಗ=at-that-time | S ನಮ್ಮಲ್ಲಿ=we+among ಯಾರೂ=nobody:ಯಾರೂ | V ಊಹಿಸಿರಲಿಲ್ಲ=suspect:ಊಹಿಸು+not+PAST_PERFECT .
      clauses: 2=O
      also:
        - (S2-C2-L2 T S) V
        - ಆ ತುಂತುರು ಮಳೆ ಶತಮಾನದ ಮಹಾಪ್ರವಾಹದ ಮುನ್ಸೂಚನೆ ಎಂದು ನಮ್ಮಲ್ಲಿ ಆಗ ಯಾರೂ ಊಹಿಸಿರಲಿಲ್ಲ.
      not: ಊಹಿಸಿರಲಿಲ್ಲ > ಊಹಿಸಿದ್ದರು / ಊಹಿಸಿದೆವು / ಊಹಿಸಿದರು @negative-concord(ಯಾರೂ)
    foreshadowing.4:
      say: P2 ಕುಟುಂಬಗಳ=family+PLURAL+GENITIVE ನಡುವೆ=between | S2 ಬಿರುಕು=rift | V2 ಮೂಡುವ=arise:ಮೂಡು+PARTICIPLE | L2 ಮೊದಲು=before , | S ಅದೇ=it+EMPHASIS | S3 ಅವರು=they | M3 ಒಟ್ಟಿಗೆ=together | V3 ಕಳೆಯುವ=spend-time+RELATIVE | C ಕೊನೆಯ=last ಬೇಸಿಗೆ=summer | V ಆಗಲಿತ್ತು=be:ಆಗು+FUTURE+PAST@foreshadow-with(-ಅಲಿತ್ತು) .
      clauses: 3=in-C
      also: (S P2 S2 V2 L2 S3 M3 V3 C / P2 S2 V2 L2 S3 M3 V3 C S) V
    foreshadowing.5:
      say: S2 ನಾನು=i ಹೇಳಿದ್ದೇ=say+VERBAL_NOUN+EMPHASIS | C2 ಸರಿ=correct>vindicate | L2 ಎಂದು=that-clause | S ಕಾಲ=time:ಕಾಲ | T ಕೊನೆಗೆ=eventually | V ಸಾಬೀತುಪಡಿಸಲಿತ್ತು=prove+FUTURE+PAST>vindicate@foreshadow-with(-ಅಲಿತ್ತು) , | L3 ಆದರೆ=but | T3 ಆ=that ಸಂಜೆ=evening | S3 ನನ್ನ=my ಎಚ್ಚರಿಕೆ=warning | M3 ಅಪಹಾಸ್ಯಕ್ಕೆ=derision+to | V3 ಗುರಿಯಾಯಿತು=receive:ಗುರಿಯಾಗು+PAST .
      clauses: 2=O 3=main
      also: (S2-C2-L2 S T) V , L3 (T3 S3) M3 V3
    story.1:
      say: P ನದಿಯ=river+GENITIVE ಮೇಲೆ=over | S ಮಂಜು=fog | V ಕವಿದಿತ್ತು=lie:ಕವಿ+PAST ; | S2 ಅನಾಥ=forlorn ಆಕೃತಿಯೊಂದು=figure-person+INDEFINITE | O3 ಕೊನೆಯ=last ಬಸ್ಸಿಗಾಗಿ=bus+for | V3 ಕಾಯುತ್ತಾ=wait+while | V2 ಕುಳಿತಿತ್ತು=sit+PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: S ಅದು=it | C ಲಿಯೋ=leo ; | S3 ಒಂಬತ್ತು=nine ಪ್ರಕಾಶಕರು=publisher+PLURAL | T3 ಆಗಲೇ=already:ಆಗಲೇ | V3 ತಿರಸ್ಕರಿಸಿದ್ದ=reject+PAST_PERFECT+RELATIVE | M2 ಕಾದಂಬರಿಯ=novel+GENITIVE ಬಗ್ಗೆ=about | V2 ಕೊರಗುತ್ತಿದ್ದನು=brood+IMPERFECT .
      clauses: 2=main 3=in-M2
    story.3:
      say: T3 ಒಂದು=one ವಾರದೊಳಗೆ=week+within | S3 ಅದು=it | V3 ಹಿಂತಿರುಗಲಿದೆ=return+FUTURE | L3 ಎಂದು=that-clause | V2 ತಿಳಿಯದೆ=know:ತಿಳಿ+not+CONVERB , | S ಅವನು=he | O ಹಸ್ತಪ್ರತಿಯನ್ನು=manuscript+ACCUSATIVE | P ಬೆಂಚಿನ=bench+GENITIVE ಮೇಲೆ=on | V ಬಿಟ್ಟುಹೋದನು=leave-behind+PAST .
      clauses: 3=O2
    story.4:
      say: S ಅದು=it | E ಬಸ್=bus ಚಾಲಕನಿಗೆ=driver+DATIVE | V ಸಿಕ್ಕಿತು=find+PAST ; | O3 ಅದನ್ನು=it+ACCUSATIVE | T3 ರಾತ್ರೋರಾತ್ರಿ=overnight | V3 ಓದಿ=read+CONVERB , | R2 ಸಂಪಾದಕಿಯಾಗಿದ್ದ=editor+FEMININE+be ತನ್ನ=his:ತನ್ನ ಮಗಳಿಗೆ=daughter+to | V2 ಕೊಟ್ಟನು=hand-verb+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: S ಅದು=it | M ಒಂದು=INDEFINITE ಒಪ್ಪಂದದೊಂದಿಗೆ=contract+with | V ಹಿಂತಿರುಗಿತು=return+PAST ; | L2 ಜೊತೆಗೆ=with>and | O3 ಮುಂದಿನ_ಭಾಗಕ್ಕಾಗಿ=sequel+for | V3 ಆಗ್ರಹಿಸುವ=demand+RELATIVE | S2 ಚಾಲಕನ=driver+GENITIVE ಚೀಟಿಯೂ=note+also | V2 ಇತ್ತು=be+PAST .
      clauses: 2=main 3=in-S2
  questions:
    - ಲಿಯೋ ಹಸ್ತಪ್ರತಿಯನ್ನು ಎಲ್ಲಿ ಬಿಟ್ಟುಹೋದನು? | ಬೆಂಚಿನ ಮೇಲೆ. | ಬಸ್ಸಿನಲ್ಲಿ. | ಗ್ರಂಥಾಲಯದಲ್ಲಿ.
    - ಸಂಪಾದಕಿ ಯಾರು? | ಚಾಲಕನ ಮಗಳು. | ಚಾಲಕನ ಹೆಂಡತಿ. | ಮಿಯಾಳ ಸ್ನೇಹಿತೆ.

layers:
  title: ಪದರಗಳು
  patterns:
    nested-clauses:
      name: ಒಂದು ವಿಚಾರದೊಳಗೆ ಇನ್ನೊಂದನ್ನು ಇಡುವುದು
      shape: O V+ದ S O V ಎಂದು S V
      notes: nested-clauses relative-before-noun quotative-after-quote(ಎಂದು)
    the-aside:
      name: ನಡುವೆ ಒಂದು ಮಾತು ಸೇರಿಸುವುದು
      shape:
        - O , ನಿಜ ಹೇಳಬೇಕೆಂದರೆ , M V
        - S , E V+ಉವಂತೆ , C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: R3 ನಮಗೆ=we+to | O3 ಈ=this ಹಳೆಯ_ಕಾಲದ=antique ಗಡಿಯಾರವನ್ನು=clock+ACCUSATIVE | V3 ಮಾರಿದ=sell+PAST+RELATIVE@nested-clauses | S2 ವ್ಯಕ್ತಿ=person>man | O2 ಅದರ=its ಮೂಲದ=origin+GENITIVE ಇಡೀ=whole ಕಥೆಯನ್ನು=story+ACCUSATIVE | V2 ಕಟ್ಟಿದ್ದಾನೆ=fabricate:ಕಟ್ಟು+PERFECT | L2 ಎಂದು=that-clause | E [ ನನಗೆ=i+DATIVE ] | V ಸಂಶಯವಿದೆ=suspect:ಸಂಶಯವಿರು .
      clauses: 2=S 3=in-S2
      also: (E (R3 O3)-V3-S2-O2-V2-L2) V
      not: ಮಾರಿದ > ಮಾರಿದನು / ಮಾರಲು / ಮಾರು @relative-by-verb-form(ಮಾರಿದ)
    nested-clauses.2:
      say: S3 ವಸ್ತುಸಂಗ್ರಹಾಲಯ=museum | V3 ಖರೀದಿಸಿದ್ದ=buy+PAST_PERFECT+RELATIVE@nested-clauses | S2 ಹೂದಾನಿ=vase | C2 [ ಒಂದು=INDEFINITE ] ನಕಲು=copy-imitation | L2 ಎಂದು=that-clause | S ಕ್ಯುರೇಟರ್=curator | V ಒಪ್ಪಿಕೊಂಡರು=admit+PAST .
      clauses: 2=O 3=in-S2
      also: S S3 V3 S2 C2 L2 V
      not: ಖರೀದಿಸಿದ್ದ > ಖರೀದಿಸಿತ್ತು / ಖರೀದಿಸಲು / ಯಾವುದು ಖರೀದಿಸಿತ್ತು @relative-by-verb-form(ಖರೀದಿಸಿದ್ದ)
    nested-clauses.3:
      say: T3 ನಿನ್ನೆ=yesterday | V3 ಡಿಕ್ಕಿ_ಹೊಡೆದ=collide+PAST+RELATIVE@nested-clauses | S2 ಲಾರಿಗಳ=truck+PLURAL+GENITIVE ಚಾಲಕರು=driver+PLURAL | T2 ಇನ್ನೂ=still | P2 ಆಸ್ಪತ್ರೆಯಲ್ಲಿ=hospital+in | V2 ಇದ್ದಾರೆಯೇ=be+QUESTION | L2 [ ಎಂದು=QUOTATIVE>whether ] | E [ ನಿನಗೆ=you+DATIVE ] | V ಗೊತ್ತೇ=know+QUESTION ?
      clauses: 2=S 3=in-S2
      also: (E T3-V3-S2-(T2 P2)-V2-L2) V
    nested-clauses.4:
      say: S3 ನನ್ನ=my ಸಂಪಾದಕಿ=editor+FEMININE | C3 ಅನಗತ್ಯ=superfluous ಎಂದು=QUOTATIVE | V3 ಭಾವಿಸಿದ್ದ=consider-regard+RELATIVE@nested-clauses | S2 ಅಧ್ಯಾಯವೇ=chapter+EMPHASIS | C2 ಓದುಗರ=reader+PLURAL+GENITIVE ಅಚ್ಚುಮೆಚ್ಚು=favorite:ಅಚ್ಚುಮೆಚ್ಚು | V2 ಆಯಿತು=become+PAST | L2 ಎಂದು=that-clause | E [ ನನಗೆ=i+DATIVE ] | V ಖುಷಿಯಾಗಿದೆ=glad+be .
      clauses: 2=S 3=in-S2
      also: (E (S3 C3)-V3-S2-C2-V2-L2) V
    nested-clauses.5:
      say: M3 ತೀರಾ=too ಕಡಿಮೆ=less>little-amount | V3 ನಿದ್ದೆ_ಮಾಡುವ=sleep:ನಿದ್ದೆ_ಮಾಡು+RELATIVE@nested-clauses | S2 ಜನರು=people | O2 ಸೋಂಕುಗಳಿಗೆ=infection+PLURAL+to | M2 ಹೆಚ್ಚು=more | V2 ತುತ್ತಾಗುತ್ತಾರೆ=prone+be | L2 ಎಂದು=that-clause | S ವೈದ್ಯರು=doctor+PLURAL | V ಎಚ್ಚರಿಸುತ್ತಾರೆ=warn .
      clauses: 2=O 3=in-S2
      also: (S M3-V3-S2-(O2 M2)-V2-L2) V
      not: ನಿದ್ದೆ_ಮಾಡುವ > ನಿದ್ದೆ_ಮಾಡುತ್ತಾರೆ / ನಿದ್ದೆ_ಮಾಡಲು / ನಿದ್ದೆ_ಮಾಡು @relative-by-verb-form(ಮಾಡುವ)
    the-aside.1:
      say: O [ ಆ=that ] ನಿರ್ಧಾರವನ್ನು=decision+ACCUSATIVE , | X@aside-after-phrase ನಿಜ=true ಹೇಳಬೇಕೆಂದರೆ=say+must+if@fixed-expression(ನಿಜ_ಹೇಳಬೇಕೆಂದರೆ) , | M ಯಾವುದೇ=any ಸಮಾಲೋಚನೆ=consultation ಇಲ್ಲದೆ=without | Mb ತೀರಾ=too ಆತುರದಲ್ಲಿ=quickly:ಆತುರದಲ್ಲಿ | V ತೆಗೆದುಕೊಳ್ಳಲಾಯಿತು=take+PASSIVE+PAST>make .
      also: X , (O M Mb) V / O , X , Mb M V
      not: ಹೇಳಬೇಕೆಂದರೆ > ಹೇಳಬೇಕಾದ / ಹೇಳಬೇಕೆಂಬ / ಹೇಳುವುದನ್ನು @fixed-expression(ನಿಜ_ಹೇಳಬೇಕೆಂದರೆ)
    the-aside.2:
      say: S ನನ್ನ=my ಅಣ್ಣ=older-brother , | X2 ಅಂದಹಾಗೆ=incidentally@extra-information | E2 ಅವನಿಗೆ=he+DATIVE | S2 ದೀರ್ಘ=long:ದೀರ್ಘ ಭಾಷಣಗಳೆಂದರೆ=speech+PLURAL+TOPIC | C2 ಅಸಹ್ಯ=abhor:ಅಸಹ್ಯ , | T ಹತ್ತಿರಹತ್ತಿರ=almost:ಹತ್ತಿರಹತ್ತಿರ ಎರಡು=two ಗಂಟೆ=hour | V ಮಾತನಾಡಿದನು=speak+PAST .
      also: S T V ; (X2 E2) S2 C2 / S , E2 X2 S2 C2 , T V / S , X2 S2 E2 C2 , T V
    the-aside.3:
      say: S ಪರ್ವತದ=mountain+GENITIVE ರಸ್ತೆ=road , | X@aside-after-phrase ನಿಮಗೆ=you:ನೀವು+DATIVE ನೆನಪಿರಬಹುದಾದಂತೆ=remember:ನೆನಪಿರು+probably+as@extra-information , | T ಚಳಿಗಾಲದಲ್ಲಿ=winter+in | M ಅಪಾಯಕಾರಿ=dangerous>treacherous ಎಂದೇ=QUOTATIVE+EMPHASIS | C ಕುಖ್ಯಾತವಾಗಿದೆ=notoriously+be .
      also:
        - X , (S T) M C
        - (S T) , X , M C
      not: ನಿಮಗೆ > ನೀವು / ನಿಮ್ಮನ್ನು / ನಿಮ್ಮಿಂದ @experiencer-case(DATIVE)
    the-aside.4:
      say: S ಅವಳಿಗೂ=she+DATIVE+and [ ಅವಳ=her ] ತಾಯಿಗೂ=mother+DATIVE+and ಇರುವ=be+PARTICIPLE ಹೋಲಿಕೆ=resemblance , | X@aside-after-phrase ನಾನು=i ಉತ್ಪ್ರೇಕ್ಷಿಸುತ್ತಿಲ್ಲ=exaggerate+not+PROGRESSIVE@extra-information , | C ನಿಜವಾಗಿಯೂ=really ವಿಸ್ಮಯಕಾರಿ=uncanny .
      also: X , S C / S C , X
    the-aside.5:
      say: S ನಮ್ಮ=our ವಿಧಾನ=method , | X@aside-after-phrase ಅದನ್ನು=it+ACCUSATIVE ವಿಧಾನ=method ಎಂದು=QUOTATIVE ಕರೆಯಬಹುದಾದರೆ=call-name+can+if@extra-information , | T ಮೊದಮೊದಲು=at-first | C ತುಸು=rather ಅಸ್ತವ್ಯಸ್ತವಾಗಿತ್ತು=haphazard+be+PAST .
      also: T S , X , C / X , (S T) C / (S T) C , X
      not: ಕರೆಯಬಹುದಾದರೆ > ಕರೆಯಬಹುದಾದ / ಕರೆಯಬಹುದರೆ / ಕರೆಯಲು @condition-with(ಕರೆಯಬಹುದಾದರೆ)
    story.1:
      say: O3 ತನ್ನ=his:ತನ್ನ ಪಾತ್ರಗಳಿಗೆ=character-story+PLURAL+to | V3 ಸ್ಫೂರ್ತಿ_ನೀಡಿದ್ದ=inspire+RELATIVE | S2 ಸ್ನೇಹಿತರು=friend+PLURAL | M2 ತಮ್ಮ=their:ತಮ್ಮ ಚಿತ್ರಣದ=portrait:ಚಿತ್ರಣ+GENITIVE ಬಗ್ಗೆ=about | V2 ಅಸಮಾಧಾನಪಡಬಹುದು=resent+may | L2 ಎಂದು=that-clause | S ಲಿಯೋ=leo | V ಹೆದರಿದ್ದನು=fear-verb+PAST .
      clauses: 2=O 3=in-S2
    story.2:
      say: S ಕಾದಂಬರಿ=novel , | X@aside-after-phrase ನಿಜ=true ಹೇಳಬೇಕೆಂದರೆ=say+must+if>admit+must , | O ಅವರ=their ಎಲ್ಲಾ=all ವಿಲಕ್ಷಣತೆಗಳನ್ನೂ=idiosyncrasy+PLURAL+ACCUSATIVE | M ವಿವರವಾಗಿ=in-detail | V ವರ್ಣಿಸಿತ್ತು=describe+PAST_PERFECT .
    story.3:
      say: M3 ಅವನ=his ಅಹಂಕಾರಿ=haughty ರಾಣಿಗೆ=queen+for | V3 ಮೂಲ_ಮಾದರಿಯಾಗಿದ್ದ=model-original+be+RELATIVE | S2 ನೊವಾಕ್_ಅವರು=ms-novak | O2 ಅವನನ್ನು=he+ACCUSATIVE | V2 ನೋಡಲು=see+INFINITIVE | V2b ಬಯಸಿದಾಗ=want:ಬಯಸು+when-link>ask-request | E ಅವನಿಗೆ=he+DATIVE | V ದಿಗಿಲಾಯಿತು=consternation+become+PAST .
      clauses: 3=in-S2
    story.4:
      say: S3 ಎಲ್ಲರೂ=everyone | C3 ಹಠಮಾರಿ=difficult:ಹಠಮಾರಿ ಎಂದು=QUOTATIVE | V3 ಕರೆಯುವ=call-name+RELATIVE | S2 ರಾಣಿಯೇ=queen+EMPHASIS | C2 ನಿಮ್ಮ=your:ನಿಮ್ಮ ಏಕೈಕ=sole ವಿವೇಕಯುತ=sensible ಪಾತ್ರ=character-story | L2 ಎಂದು=that-clause | E ನನಗೆ=i+DATIVE | V ಅನಿಸುತ್ತದೆ=think:ಅನಿಸು .
      clauses: 2=S 3=in-S2
    story.5:
      say: T ಆಮೇಲೆ=then | S ಅವರು=she:ಅವರು | M ಆಕ್ಷೇಪದ=reproach+GENITIVE ಒಂದು=one ಮಾತೂ=word:ಮಾತು+even ಇಲ್ಲದೆ=without , | O ನಲವತ್ತು=forty ಕಾಗುಣಿತ=spelling ತಪ್ಪುಗಳ=mistake+PLURAL+GENITIVE ಪಟ್ಟಿಯನ್ನು=list+ACCUSATIVE | R ಅವನಿಗೆ=he+to | V ಕೊಟ್ಟರು=hand-verb+PAST .
  questions:
    - ರಾಣಿಯ ಬಗ್ಗೆ ನೊವಾಕ್ ಅವರ ಅಭಿಪ್ರಾಯವೇನು? | ಅವಳು ವಿವೇಕಿ. | ಅವಳು ಕ್ರೂರಿ. | ಅವಳದು ನೀರಸ ಪಾತ್ರ.
    - ಅವರು ಲಿಯೋಗೆ ಏನು ಕೊಟ್ಟರು? | ತಪ್ಪುಗಳ ಪಟ್ಟಿ. | ತಮ್ಮ ವಕೀಲರ ಪತ್ರ. | ಸಹಿ ಹಾಕಲು ಒಂದು ಪುಸ್ತಕ.

near-misses:
  title: ಕೂದಲೆಳೆಯ ಅಂತರ
  patterns:
    deciding-factor:
      name: ನಿರ್ಣಾಯಕವಾದದ್ದನ್ನು ಹೆಸರಿಸುವುದು
      shape: S ಇಲ್ಲದೇ ಹೋಗಿದ್ದರೆ S V+ಉತ್ತಿತ್ತು
      notes: were-it-not-with(ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ) unreal-result-with(-ಉತ್ತಿತ್ತು)
      forms: ಇಲ್ಲ → ಇಲ್ಲದಿದ್ದರೆ, ಇಲ್ಲದೇ ಹೋಗಿದ್ದರೆ
    on-the-verge:
      name: ಇನ್ನೇನು ನಡೆಯಲಿದೆ ಎನ್ನುವುದು
      shape:
        - S P+ಅ ಅಂಚಿನಲ್ಲಿ ಇದೆ
        - S ಇನ್ನೇನು V+ಬೇಕು ಎನ್ನುವಷ್ಟರಲ್ಲಿ … V
      notes: on-the-verge-with(ಅಂಚಿನಲ್ಲಿ) on-the-verge-with(ಇನ್ನೇನು)
  sentences:
    deciding-factor.1:
      say: S2 ವಾರ್ಷಿಕ=annual ಸಹಾಯಧನ=subsidy | V2 ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ=be+not+if@were-it-not-with(ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ) | S ರಂಗಮಂದಿರ=theater | T ಬಹಳ_ಹಿಂದೆಯೇ=long-ago | V ಮುಚ್ಚಿಹೋಗುತ್ತಿತ್ತು=close+CONDITIONAL .
      also: (S S2 V2 T / S2 V2 T S) V
      not: ಮುಚ್ಚಿಹೋಗುತ್ತಿತ್ತು > ಮುಚ್ಚಿಹೋಯಿತು / ಮುಚ್ಚಿಹೋಗುತ್ತದೆ / ಮುಚ್ಚಿಹೋಗಿದೆ @unreal-result-with(-ಉತ್ತಿತ್ತು)
    deciding-factor.2:
      say: S2 ನಿಮ್ಮ=your:ನಿಮ್ಮ ವಿವೇಕದ=wise:ವಿವೇಕದ ಹಿತವಚನ=counsel | V2 ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ=be+not+if@were-it-not-with(ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ) | S [ ನಾನು=i ] | O ಆ=that ಒಪ್ಪಂದಕ್ಕೆ=contract+DATIVE | V ಸಹಿ_ಹಾಕುತ್ತಿದ್ದೆ=sign+CONDITIONAL .
      also: (S2-V2 S O) V
      not: ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ > ಇರಲಿಲ್ಲ / ಇಲ್ಲದೇ_ಹೋಯಿತು / ಇಲ್ಲರೆ @were-it-not-with(ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ)
    deciding-factor.3:
      say: O3 ಪಾತ್ರೆ=dishes | V3 ತೊಳೆಯುವ=wash+RELATIVE | S2 ದೈನಂದಿನ=daily ಕತ್ತೆ_ಚಾಕರಿ=drudgery | V2 ಇಲ್ಲದಿದ್ದರೆ=be+not+if@were-it-not-with(ಇಲ್ಲದಿದ್ದರೆ) | S ನನ್ನ=my ಕೆಲಸ=job | C ಪರಿಪೂರ್ಣವಾಗಿರುತ್ತಿತ್ತು=perfect+be+CONDITIONAL .
      clauses: 3=in-S2
      also:
        - S O3 V3 S2 V2 C
        - ದೈನಂದಿನ ಪಾತ್ರೆ ತೊಳೆಯುವ ಕತ್ತೆ ಚಾಕರಿ ಇಲ್ಲದಿದ್ದರೆ ನನ್ನ ಕೆಲಸ ಪರಿಪೂರ್ಣವಾಗಿರುತ್ತಿತ್ತು.
    deciding-factor.4:
      say: S2 ನಮ್ಮ=our ಗೋಲ್‌ಕೀಪರ್‌ನ=goalkeeper+GENITIVE ಗಮನಾರ್ಹ=remarkable ಚುರುಕುತನ=agility | V2 ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ=be+not+if@were-it-not-with(ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ) | S [ ನಾವು=we ] | P ಅಂತಿಮ_ಪಂದ್ಯದಲ್ಲಿ=final-match+in | V ಸೋಲುತ್ತಿದ್ದೆವು=lose-game+CONDITIONAL .
      also: (S2-V2 S P) V
      not: ಸೋಲುತ್ತಿದ್ದೆವು > ಸೋತೆವು / ಸೋಲುತ್ತಿದ್ದೇವೆ / ಸೋತಿದ್ದೇವೆ @unreal-result-with(-ಉತ್ತಿದ್ದೆವು)
    deciding-factor.5:
      say: S2 [ ಅವನ=his ] ಅಂಜುಬುರುಕುತನ=timidity | V2 ಇಲ್ಲದಿದ್ದರೆ=be+not+if@were-it-not-with(ಇಲ್ಲದಿದ್ದರೆ) | S ಅವನ=his ಸಂಗೀತ=music ಪ್ರತಿಭೆ=talent>aptitude | E ಎಲ್ಲರಿಗೂ=everyone+DATIVE | V ಗೊತ್ತಿರುತ್ತಿತ್ತು=know+CONDITIONAL .
      also: S2 V2 E S V
    on-the-verge.1:
      say: S2 ಕಂಪನಿ=company | P2 ಪತನದ=collapse-noun+GENITIVE ಅಂಚಿನಲ್ಲಿ=verge+at@on-the-verge-with(ಅಂಚಿನಲ್ಲಿ) | V2 ಇದ್ದಾಗ=be+when-link | S ದಾನಿಯೊಬ್ಬರು=philanthropist+INDEFINITE | O [ ಅದರ=its ] ಸಾಲಗಳನ್ನು=debt+PLURAL+ACCUSATIVE | V ತೀರಿಸಿದರು=repay+PAST>pay .
      also: (S S2 P2 V2 O / S2 P2 V2 O S) V
      not: ಪತನದ > ಪತನವನ್ನು / ಪತನದಲ್ಲಿ / ಪತನಕ್ಕಿಂತ @postposition-takes-case(ಅಂಚಿನಲ್ಲಿ,GENITIVE)
    on-the-verge.2:
      say: T2 ಈಗ=now | P2 ಅಳಿವಿನ=extinction+GENITIVE ಅಂಚಿನಲ್ಲಿ=verge+at@on-the-verge-with(ಅಂಚಿನಲ್ಲಿ) | V2 ಇರುವ=be+RELATIVE | M ಮೀನುಗಳಿಂದ=fish+PLURAL+with | S ಈ=this ನದಿಗಳು=river+PLURAL | T ಒಂದು_ಕಾಲದಲ್ಲಿ=once-formerly>formerly | V ತುಂಬಿ_ತುಳುಕುತ್ತಿದ್ದವು=teem+IMPERFECT .
      clauses: 2=in-M
      also: (T2-P2-V2-M S T) V
      not: ಅಳಿವಿನ > ಅಳಿವನ್ನು / ಅಳಿವಿನಲ್ಲಿ / ಅಳಿವಿಗಿಂತ @postposition-takes-case(ಅಂಚಿನಲ್ಲಿ,GENITIVE)
    on-the-verge.3:
      say: S [ ನಾನು=i ] | X2 [ ಇನ್ನೇನು=about-to>verge@on-the-verge-with(ಇನ್ನೇನು) ] | O2 [ ನನ್ನ=my ] ಸಹಾಯಕನನ್ನು=assistant+ACCUSATIVE | V2 ಗದರಿಸಬೇಕು=rebuke+must | L2 ಎನ್ನುವಷ್ಟರಲ್ಲಿ=say:ಎನ್ನು+when-link | O ನನ್ನದೇ=my+own ತಪ್ಪನ್ನು=mistake+ACCUSATIVE | V ಗಮನಿಸಿದೆ=notice+PAST .
      also: ((S X2 O2) V2 L2 O / (X2 O2) V2 L2 (S O)) V
    on-the-verge.4:
      say: T ವರ್ಷಗಳ=year+PLURAL+GENITIVE ಊಹೆಗಳ=conjecture+PLURAL+GENITIVE ನಂತರ=after | S ವಿಜ್ಞಾನಿಗಳು=scientist+PLURAL | O2 ರಹಸ್ಯವನ್ನು=mystery+ACCUSATIVE | V2 ಭೇದಿಸುವ=unravel+RELATIVE | P ಹೊಸ್ತಿಲಲ್ಲಿ=verge:ಹೊಸ್ತಿಲು+at@on-the-verge-with(ಹೊಸ್ತಿಲಲ್ಲಿ) | V ಇದ್ದಾರೆ=be .
      clauses: 2=in-P
      also: (S T O2 V2 P / T O2 V2 P S) V
      not: ಭೇದಿಸುವ > ಭೇದಿಸು / ಭೇದಿಸುತ್ತಾರೆ / ಭೇದಿಸುವುದನ್ನು @verb-form-before(ಹೊಸ್ತಿಲಲ್ಲಿ,PARTICIPLE)
    on-the-verge.5:
      say: M ಸುದ್ದಿಯಿಂದ=news+by | S [ ಅವಳು=she ] | Mb ಎಷ್ಟು=so-degree:ಎಷ್ಟು | V ಹರ್ಷಗೊಂಡಳು=elated+PAST | L2 ಎಂದರೆ=say+if>that-clause , | X2 [ ಇನ್ನೇನು=about-to>verge@on-the-verge-with(ಇನ್ನೇನು) ] | S2 ಕಣ್ಣೀರು=tear | V2 ಬರುವುದರಲ್ಲಿತ್ತು=come+about-to+be .
      also: (M S) Mb V L2 , (X2 S2) V2
    story.1:
      say: S2 ಟಾಮ್=tom | X2 ಇನ್ನೇನು=about-to>verge | V2 ನಿದ್ದೆಹೋಗಬೇಕು=fall-asleep+must | L2 ಎನ್ನುವಷ್ಟರಲ್ಲಿ=say:ಎನ್ನು+when-link | S ಅವನ=his ನಾಯಿ=dog | M ಹುಚ್ಚುಹುಚ್ಚಾಗಿ=hysterically | V ಬೊಗಳಲು=bark+INFINITIVE | Vb ಆರಂಭಿಸಿತು=begin+PAST .
    story.2:
      say: O2 ಆ=that ಪ್ರಾಣಿಯನ್ನು=animal+ACCUSATIVE | V2 ಸಮಾಧಾನಪಡಿಸಲಾಗದೆ=calm-verb+unable+CONVERB , | S ಅವನು=he | M ಒಲ್ಲದ_ಮನಸ್ಸಿನಿಂದ=reluctantly | P ರೆಸ್ಟೋರೆಂಟಿನ=restaurant+GENITIVE ತನಕ=until>to | O ಅದನ್ನು=it+ACCUSATIVE | V ಹಿಂಬಾಲಿಸಿದನು=follow+PAST .
    story.3:
      say: P ಅಡುಗೆಮನೆಯಲ್ಲಿ=kitchen+in , | P2 ಬಿಸಿ=hot ಒಲೆಯ=stove+GENITIVE ಮೇಲೆ=on | V2 ತುಸು_ಸುಟ್ಟಿದ್ದ=singe+RELATIVE | S ಟವೆಲ್=towel | X ಇನ್ನೇನು=about-to | V ಹೊತ್ತಿಕೊಳ್ಳುವುದರಲ್ಲಿತ್ತು=catch-fire+about-to+PAST .
      clauses: 2=in-S
    story.4:
      say: S2 ಆ=that ವೀರ=hero-brave>heroic ನಾಯಿ=dog | V2 ಇಲ್ಲದೇ_ಹೋಗಿದ್ದರೆ=be+not+if | S ಟಾಮ್=tom | O ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | V ಕಳೆದುಕೊಳ್ಳುತ್ತಿದ್ದನು=lose+CONDITIONAL .
    story.5:
      say: L ಆದರೆ=however | S ನಮ್ಮ=our ವೀರ=hero-brave ಮಾತ್ರ=CONTRAST | O2 ಒಲೆಯನ್ನು=stove+ACCUSATIVE | V2 ಕಡೆಗಣಿಸಿ=ignore+CONVERB , | O ಫ್ರಿಜ್ಜನ್ನೇ=refrigerator+EMPHASIS | M ಹಂಬಲದಿಂದ=wistfully | V ದಿಟ್ಟಿಸುತ್ತಿದ್ದನು=gaze+IMPERFECT .
  questions:
    - ಯಾವುದು ಇನ್ನೇನು ಹೊತ್ತಿಕೊಳ್ಳುವುದರಲ್ಲಿತ್ತು? | ಟವೆಲ್. | ಪರದೆ. | ಮೆನು.
    - ನಾಯಿಗೆ ನಿಜವಾಗಿ ಆಸಕ್ತಿ ಇದ್ದದ್ದು ಯಾವುದರಲ್ಲಿ? | ಫ್ರಿಜ್‌ನಲ್ಲಿ. | ಹೊಗೆಯಲ್ಲಿ. | ಹೊರಗಿದ್ದ ಬೆಕ್ಕಿನಲ್ಲಿ.

economy:
  title: ಮಿತವಾದ ಮಾತು
  patterns:
    leaving-out-repeats:
      name: ಪುನರಾವರ್ತನೆಯನ್ನು ಬಿಡುವುದು
      shape: S O P V , S P
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: ಹೇಳಿದ್ದನ್ನು ಕ್ರಮವಾಗಿ ಸೂಚಿಸುವುದು
      shape:
        - ಮೊದಲನೆಯದು C , ಎರಡನೆಯದು C
        - S ಮತ್ತು S ಕ್ರಮವಾಗಿ O ಮತ್ತು O V
      notes: former-latter-with(ಮೊದಲನೆಯದು,ಎರಡನೆಯದು) respectively-with(ಕ್ರಮವಾಗಿ)
  sentences:
    leaving-out-repeats.1:
      say: S ಕೆಲವರು=some+people | O ಸಂತೋಷವನ್ನು=happiness+ACCUSATIVE | P ಸಹಜತೆಯಲ್ಲಿ=spontaneity+in | V ಕಾಣುತ್ತಾರೆ=see:ಕಾಣು>find , | S2 ಇತರರು=other:ಇತರರು | P2 ಎಚ್ಚರಿಕೆಯಿಂದ=carefully ಯೋಜಿಸಿದ=plan-verb+PARTICIPLE ದಿನಚರಿಯಲ್ಲಿ=routine+in@repeat-left-out .
      clauses: 2=main
      also: S P O V , S2 P2 / S P , S2 P2 O V / (S O) P , S2 P2 V
      not: ದಿನಚರಿಯಲ್ಲಿ > ದಿನಚರಿ / ದಿನಚರಿಯ / ದಿನಚರಿಗೆ @parallel-halves
    leaving-out-repeats.2:
      say: E ನನ್ನ=my ತಂಗಿಗೆ=younger-sister+DATIVE | P ವಿಜ್ಞಾನದಲ್ಲಿ=science+in | S ಚಾಕಚಕ್ಯತೆ=knack | V ಇದೆ=be>have , | E2 ನನಗೆ=i+DATIVE | P2@focus-last ಅಡುಗೆಯಲ್ಲಿ=cooking+in@repeat-left-out .
      clauses: 2=main
      also: E P , E2 P2 S V / P E S V , P2 E2
      not: ನನಗೆ > ನಾನು / ನನ್ನನ್ನು / ನನ್ನಿಂದ @parallel-halves
    leaving-out-repeats.3:
      say: S ಮೊದಲ=first ವಿಮರ್ಶಕರು=critic | O ಕಾದಂಬರಿಯನ್ನು=novel+ACCUSATIVE | C ಕಾವ್ಯಾತ್ಮಕ=lyrical ಎಂದೂ=QUOTATIVE+and , | S2 ಎರಡನೆಯವರು=second+NOMINALIZER@repeat-left-out | C2 ಭಾವನಾತ್ಮಕ=sentimental ಎಂದೂ=QUOTATIVE+and , | S3 ಮೂರನೆಯವರು=third+NOMINALIZER | C3 ನೀರಸ=tedious ಎಂದೂ=QUOTATIVE+and | V3 ಕರೆದರು=call-name+PAST .
      clauses: 2=main 3=main
      also: O S C , S2 C2 , S3 C3 V3
    leaving-out-repeats.4:
      say: S [ ನಾವು=we ] | R ಪ್ರಸ್ತುತಿಗೆ=presentation+to | O ಎರಡು=two ಗಂಟೆ=hour | V ನಿಗದಿಪಡಿಸಿದೆವು=allot+PAST , | R2 ಪ್ರಶ್ನೆಗಳಿಗೆ=question+PLURAL+to@repeat-left-out | O2 ಕೇವಲ=only:ಕೇವಲ ಹತ್ತು=ten ನಿಮಿಷ=minute .
      clauses: 2=main
      also: R S O V , R2 O2 / (S R) O , R2 O2 V
      not: ಪ್ರಶ್ನೆಗಳಿಗೆ > ಪ್ರಶ್ನೆಗಳನ್ನು / ಪ್ರಶ್ನೆಗಳ / ಪ್ರಶ್ನೆಗಳಿಂದ @parallel-halves
    leaving-out-repeats.5:
      say: O2 ಸಭೆಯನ್ನು=meeting+ACCUSATIVE | V2 ತಪ್ಪಿಸಲು=avoid+so-that | S ಅವಳು=she | O ಕಾಯಿಲೆಯ=illness+GENITIVE | V ನಾಟಕವಾಡಬಹುದಿತ್ತು=feign:ನಾಟಕವಾಡು+can+PAST , | L3 ಆದರೆ=but | M3 [ ಹಾಗೆ=thus:ಹಾಗೆ@stand-in-word(ಹಾಗೆ) ] | V3 ಮಾಡಲಿಲ್ಲ=do+not+PAST .
      clauses: 3=main
      also: S O2 V2 O V , L3 M3 V3 / O2 V2 O V , L3 S M3 V3
    former-and-latter.1:
      say: E ನನ್ನ=i+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S [ ಒಂದು=INDEFINITE ] ಬೆಕ್ಕು=cat ಮತ್ತು=and [ ಒಂದು=INDEFINITE ] ನಾಯಿ=dog | V ಇವೆ=be>have ; | S2 ಮೊದಲನೆಯದು=former-first@former-latter-with(ಮೊದಲನೆಯದು,ಎರಡನೆಯದು) | C2 ಸೋಮಾರಿ=lazy , | S3 ಎರಡನೆಯದು=latter | C3 ಚುರುಕು=energetic:ಚುರುಕು .
      clauses: 2=main 3=main
      also: S E V ; S2 C2 , S3 C3
      not: ಎರಡನೆಯದು > ಎರಡನೆಯ / ಎರಡರ @form-of-word(ಎರಡನೆಯ,ಎರಡನೆಯದು) / ಎರಡನೆಯದನ್ನು @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P ಮುಖ್ಯ=main ಕಟ್ಟಡ=building ಮತ್ತು=and ಉಪಕಟ್ಟಡದಲ್ಲಿ=annex+in | M ಕ್ರಮವಾಗಿ=respectively@respectively-with(ಕ್ರಮವಾಗಿ) | S ಇಪ್ಪತ್ತು=twenty ಮತ್ತು=and ಹನ್ನೆರಡು=twelve ಕೋಣೆಗಳು=room+PLURAL | V ಇವೆ=be>have .
      also: (M P S / P S M) V
      not: ಕ್ರಮವಾಗಿ > ಕ್ರಮವನ್ನು / ಕ್ರಮದ / ಗೌರವದಿಂದ @respectively-with(ಕ್ರಮವಾಗಿ)
    former-and-latter.3:
      say: P2 ಮುಖಸ್ತುತಿ=flattery ಮತ್ತು=and ಮುಚ್ಚುಮರೆಯಿಲ್ಲದ=candid ಟೀಕೆಯ=criticism+GENITIVE ನಡುವೆ=between | V2 ಆರಿಸಬೇಕಾದರೆ=choose+must+if , | E [ ನನಗೆ=i+DATIVE ] | S ಎರಡನೆಯದೇ=latter+EMPHASIS@former-latter-with(ಮೊದಲನೆಯದು,ಎರಡನೆಯದು) | C ಇಷ್ಟ=like:ಇಷ್ಟ>prefer .
      also: (P2 V2 , S E / E P2 V2 , S) C
    former-and-latter.4:
      say: S ಅವರ=their ಮಗ=son ಮತ್ತು=and ಮಗಳು=daughter | M ಕ್ರಮವಾಗಿ=respectively@respectively-with(ಕ್ರಮವಾಗಿ) | O ಪ್ರಾಣಿಶಾಸ್ತ್ರ=zoology ಮತ್ತು=and ಮಾನವಶಾಸ್ತ್ರ=anthropology | V ಓದುತ್ತಿದ್ದಾರೆ=study+PROGRESSIVE .
      also:
        - S O M V
        - ಅವರ ಮಗಳು ಮತ್ತು ಮಗ ಕ್ರಮವಾಗಿ ಮಾನವಶಾಸ್ತ್ರ ಮತ್ತು ಪ್ರಾಣಿಶಾಸ್ತ್ರ ಓದುತ್ತಿದ್ದಾರೆ.
    former-and-latter.5:
      say: S [ ನಾವು=we ] | O ಮರ=wood [ ಮತ್ತು=and ] ಉಕ್ಕು=steel ಎರಡನ್ನೂ=both+ACCUSATIVE | V ಪರಿಗಣಿಸಿದೆವು=consider+PAST , | L2 ಆದರೆ=but | S2 ಎರಡನೆಯದು=latter@former-latter-with(ಮೊದಲನೆಯದು,ಎರಡನೆಯದು) ಮಾತ್ರ=only | M2 ಸಾಕಷ್ಟು=sufficiently | V2 ಬಾಳಿಕೆ_ಬರುವಂತಿತ್ತು=durable+be+PAST .
      clauses: 2=main
      also: O S V , L2 S2 M2 V2
      not: ಎರಡನೆಯದು > ಎರಡನೆಯ / ಎರಡರ @form-of-word(ಎರಡನೆಯ,ಎರಡನೆಯದು) / ಎರಡನೆಯದನ್ನು @subject-case(NOMINATIVE)
    story.1:
      say: S ಟಾಮ್=tom ಮತ್ತು=and ಒಮರ್=omar | P ಸೂಪ್=soup ಸ್ಪರ್ಧೆಯಲ್ಲಿ=contest+in | V ಭಾಗವಹಿಸಿದರು=take-part+PAST ; | S2 ಮೊದಲನೆಯವನು=former-first | M2@manner-after-subject ಆತ್ಮವಿಶ್ವಾಸದಿಂದ=confidently , | S3 ಎರಡನೆಯವನು=latter | M3@manner-after-subject ಅಚಾತುರ್ಯದಿಂದ=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S ಟಾಮ್=tom | O ಅಪರೂಪದ=rare ಮಸಾಲೆಗಳ=spice+PLURAL+GENITIVE ಅಸಾಧಾರಣ=formidable ಸಂಗ್ರಹವನ್ನೇ=collection+EMPHASIS | V ತಂದನು=bring+PAST ; | S2 ಒಮರ್=omar | O2 ಒಂದೇ=one+only>sole ಒಂದು=one ಈರುಳ್ಳಿಯನ್ನು=onion+ACCUSATIVE .
      clauses: 2=main
    story.3:
      say: S2 ಎಲ್ಲರೂ=everyone | V2 ಬೆರಗಾಗುವಂತೆ=amazement+become+so-that , | S ಬಾಣಸಿಗ=cook-noun ಮತ್ತು=and ಶಿಕ್ಷಕ=teacher | M ಕ್ರಮವಾಗಿ=respectively | O ಎರಡನೇ=second ಮತ್ತು=and ಮೊದಲ=first ಸ್ಥಾನ=place:ಸ್ಥಾನ | V ಪಡೆದರು=get+PAST>finish-rank .
    story.4:
      say: S3 ತಾನು=self>he ತೀರ್ಪುಗಾರರ=judge-contest+PLURAL+GENITIVE ಬಳಿಗೆ=to:ಬಳಿಗೆ ಒಯ್ದದ್ದು=carry:ಒಯ್ಯು+VERBAL_NOUN | C3 ಟಾಮ್‌ನ=tom+GENITIVE ಹೆಚ್ಚುವರಿ=spare ಪಾತ್ರೆ=pot | L3 ಎಂದು=that-clause | V2 ತಿಳಿದು=know:ತಿಳಿ+CONVERB>discover | S ಒಮರ್=omar | V ದಂಗಾದನು=aghast+become+PAST .
      clauses: 3=O2
    story.5:
      say: R2 ತನಗೆ=self+to | S2 ತಾನೇ=self+EMPHASIS | V2 ಸೋತದ್ದನ್ನು=lose-game+VERBAL_NOUN | S ಟಾಮ್=tom | M ದೊಡ್ಡ_ಮನಸ್ಸಿನಿಂದ=magnanimous | V ಒಪ್ಪಿಕೊಂಡನು=accept+PAST ; | L3 ಹಾಗಾಗಿ=so | S3 ಅವನು=he | O3 ಪದಕವನ್ನು=medal+ACCUSATIVE | V3 ಇಟ್ಟುಕೊಂಡನು=keep+PAST , | S4 ಒಮರ್=omar | O4 ಹೂಗಳನ್ನು=flower+PLURAL+ACCUSATIVE .
      clauses: 2=O 3=main 4=main
  questions:
    - ಒಮರ್ ಏಕೆ ಗೆದ್ದನು? | ಅಚಾತುರ್ಯದಿಂದ ಟಾಮ್‌ನ ಸೂಪನ್ನು ಬಡಿಸಿದನು. | ಅಪರೂಪದ ಮಸಾಲೆಗಳನ್ನು ಬಳಸಿದನು. | ತೀರ್ಪುಗಾರರಿಗೆ ಈರುಳ್ಳಿ ತುಂಬಾ ಇಷ್ಟವಾಗಿತ್ತು.
    - ಒಮರ್ ಏನನ್ನು ಇಟ್ಟುಕೊಂಡನು? | ಹೂಗಳನ್ನು. | ಪದಕವನ್ನು. | ಪಾತ್ರೆಯನ್ನು.

the-last-word:
  title: ಕೊನೆಯ ಮಾತು
  patterns:
    conceding-then-returning:
      name: ಒಂದು ಅಂಶವನ್ನು ಒಪ್ಪಿ ತಮ್ಮ ವಾದಕ್ಕೆ ಮರಳುವುದು
      shape:
        - S V ಎಂಬುದೇನೋ ನಿಜ , ಆದರೂ S V
        - S C ಇರಬಹುದು , ಆದರೆ … V
      notes: concede-return-with(ಎಂಬುದೇನೋ_ನಿಜ,ಆದರೂ) concede-return-with(ಇರಬಹುದು,ಆದರೆ)
    all-the-more:
      name: ಇನ್ನಷ್ಟು ಬಲ ಕೊಡುವ ಕಾರಣ ಹೇಳುವುದು
      shape: S V+ಉವುದರಿಂದ S ಇನ್ನಷ್ಟು C
      notes: all-the-more-with(ಇನ್ನಷ್ಟು) reason-with(-ಉವುದರಿಂದ)
      forms:
        - ಇದೆ → ಇರುವುದರಿಂದ
        - ಇತ್ತು → ಇದ್ದುದರಿಂದ
  sentences:
    conceding-then-returning.1:
      say: S2 [ ಈ=this ] ವಿಧಾನ=method | C2 ಹಳತಾಗಿದೆ=outmoded+be | L2 [ ಎಂಬುದೇನೋ=that-clause:ಎಂಬುದು+CONTRAST ] | C ನಿಜ=true>admittedly@concede-return-with(ನಿಜ,ಆದರೂ) , | L3 ಆದರೂ=nevertheless>but | S3 [ ಅದು=it ] | T3 ಈಗಲೂ=now+even>still | M3 ಉಳಿದೆಲ್ಲವುಗಳಿಗಿಂತ=other:ಉಳಿದ+all+than | M3b ಚೆನ್ನಾಗಿ=well | V3 ಕೆಲಸ_ಮಾಡುತ್ತದೆ=work-function .
      clauses: 2=S 3=main
      also: (S2 C2 L2 C / C , S2 C2) , L3 (S3 T3 M3) M3b V3
      not: ಆದರೂ > ಆದ್ದರಿಂದ / ಏಕೆಂದರೆ / ಅಥವಾ @concede-return-with(ನಿಜ,ಆದರೂ)
    conceding-then-returning.2:
      say: O2 ಅನೇಕ=many ಕೆಲಸಗಳನ್ನು=task+PLURAL+ACCUSATIVE | V2 ಸ್ವಯಂಚಾಲಿತಗೊಳಿಸಬಹುದು=automate+can | L2 [ ಎಂಬುದೇನೋ=that-clause:ಎಂಬುದು+CONTRAST ] | C ನಿಜ=true@concede-return-with(ನಿಜ,ಆದರೂ) , | L3 ಆದರೂ=nevertheless>but | S3 ಮಾನವ=human ವಿವೇಚನೆ=judgment | C3 ಅತಿ_ಮುಖ್ಯವಾಗಿಯೇ=paramount | V3 ಉಳಿದಿದೆ=remain+PERFECT .
      clauses: 2=S 3=main
      also: C , O2 V2 , L3 S3 C3 V3
      not: ಎಂಬುದೇನೋ > ಎಂಬ / ಎಂಬುದನ್ನು / ಎಂಬುದಕ್ಕೆ @that-clause-with(ಎಂಬುದು)
    conceding-then-returning.3:
      say: S ಅವನು=he | C ಏಕಾಂತವಾಸಿ=recluse | V ಇರಬಹುದು=be+may@concede-return-with(ಇರಬಹುದು,ಆದರೆ) , | L2 ಆದರೆ=but | R2 ನೆರೆಯವರಿಗೆ=neighbor+to | V2 ಸಹಾಯ_ಮಾಡಲು=help+INFINITIVE | T2 ಎಂದೂ=never | V2b ನಿರಾಕರಿಸಿಲ್ಲ=refuse+not+PERFECT .
      clauses: 2=main
      also: S C V , L2 (T2 R2) V2 V2b
      not: ನಿರಾಕರಿಸಿಲ್ಲ > ನಿರಾಕರಿಸಿದ್ದಾನೆ / ನಿರಾಕರಿಸಿದನು / ನಿರಾಕರಿಸುತ್ತಾನೆ @negative-concord(ಎಂದೂ)
    conceding-then-returning.4:
      say: E2 ನಿನಗೆ=you+DATIVE | V2 ಸುಸ್ತಾಗಿತ್ತು=tired+be+PAST | L2 ಎಂದು=that-clause | S [ ನಾನು=i ] | V ಒಪ್ಪುತ್ತೇನೆ=concede@concede-return-with(ಒಪ್ಪುತ್ತೇನೆ,ಆದರೆ) , | L3 ಆದರೆ=but | S3 ಅದು=that:ಅದು | O3 ನಿನ್ನ=your ಅವಹೇಳನಕಾರಿ=disparaging ಮಾತುಗಳನ್ನು=remark+PLURAL+ACCUSATIVE | V3 ಸಮರ್ಥಿಸುವುದಿಲ್ಲ=excuse-verb+not .
      clauses: 2=O 3=main
      also: (S E2-V2-L2) V , L3 (S3 O3) V3
    conceding-then-returning.5:
      say: X ಖಂಡಿತ=of-course@concede-return-with(ಖಂಡಿತ,ಆದರೆ) | E ನಮಗೆ=we+DATIVE | S ಅಳುಕು=qualm | V ಇತ್ತು=be+PAST>have , | L2 ಆದರೆ=but | S3 ಯೋಜನೆ=plan | V3 ಯಶಸ್ವಿಯಾಯಿತು=succeed+PAST | L3 ಎಂಬುದಂತೂ=that-clause:ಎಂಬುದು+EMPHASIS | C2 ಸತ್ಯ=truth>fact .
      clauses: 2=main 3=S2
      also: E (X S) V , L2 S3 V3 L3 C2
    all-the-more.1:
      say: V3 ಅನುಕರಿಸಲು=emulate+INFINITIVE | S2 ಯಾರೂ=nobody:ಯಾರೂ | V2 ಇಲ್ಲದಿದ್ದುದರಿಂದ=be+not+because>have+because | S ಅವಳ=her ಯಶಸ್ಸು=success | C ಇನ್ನಷ್ಟು=all-the-more@all-the-more-with(ಇನ್ನಷ್ಟು) ಗಮನಾರ್ಹ=remarkable .
      clauses: 3=under-2
      also: (S (V3 S2)-V2) C
    all-the-more.2:
      say: S2 ಮನೆ=house | M2 ಮಕ್ಕಳಿಂದ=child+PLURAL+with | V2 ತುಂಬಿದ್ದರಿಂದ=full+be+because | S [ ಆ=that ] ಮೌನ=silence | M ಇನ್ನಷ್ಟು=all-the-more@all-the-more-with(ಇನ್ನಷ್ಟು) | V ತಳಮಳಗೊಳಿಸುತ್ತಿತ್ತು=unnerving+be+PAST .
      also: (S (S2 M2)-V2) M V
      not: ಇನ್ನಷ್ಟು > ಇನ್ನಷ್ಟರ / ಇನ್ನೊಂದು / ಹೆಚ್ಚಿನ @all-the-more-with(ಇನ್ನಷ್ಟು)
    all-the-more.3:
      say: E2 ನಿಮಗೆ=you:ನೀವು+DATIVE | S2 ಇಷ್ಟೊಂದು=so-degree:ಇಷ್ಟು+much ಕೆಲಸ=work-noun>busy | V2 ಇರುವುದರಿಂದ=be+because , | O ನಿಮ್ಮ=your:ನಿಮ್ಮ ಭೇಟಿಗೆ=visit-noun+DATIVE | S [ ನಾನು=i ] | M ಇನ್ನಷ್ಟು=all-the-more@all-the-more-with(ಇನ್ನಷ್ಟು) | V ಬೆಲೆ_ಕೊಡುತ್ತೇನೆ=value-verb .
      also:
        - E2 S2 V2 , S O M V
        - S , E2 S2 V2 , O M V
      not: ಇರುವುದರಿಂದ > ಇದೆಯಿಂದ / ಇರಲು / ಇರುವುದನ್ನು @reason-with(-ಉವುದರಿಂದ)
    all-the-more.4:
      say: P2 ನಿಖರತೆಯ=accuracy+GENITIVE ಕುರಿತ=about:ಕುರಿತ ಪುಸ್ತಕದಲ್ಲೇ=book+in+EMPHASIS | V2 ಕಾಣಿಸಿಕೊಂಡಿರುವುದರಿಂದ=appear+because | S [ ಈ=this ] ತಪ್ಪು=mistake | C ಇನ್ನಷ್ಟು=all-the-more@all-the-more-with(ಇನ್ನಷ್ಟು) ವಿಪರ್ಯಾಸಕರ=ironic .
      also: S P2 V2 C
    all-the-more.5:
      say: P2 ಆಸುಪಾಸಿನಲ್ಲಿ=vicinity+in | S2 ಬೇರೆ=other ಯಾವುದೂ=any:ಯಾವುದೂ | V2 ಇಲ್ಲದಿರುವುದರಿಂದ=exist+not+because | E [ ನಮಗೆ=we+DATIVE ] | S ಈ=this ಗ್ರಂಥಾಲಯ=library | C ಇನ್ನಷ್ಟು=all-the-more@all-the-more-with(ಇನ್ನಷ್ಟು) ಅಗತ್ಯ=necessary>need .
      also: ((P2 S2)-V2 E S) C
      not: ಇಲ್ಲದಿರುವುದರಿಂದ > ಇರುವುದರಿಂದ @negative-concord(ಯಾವುದೂ) / ಇಲ್ಲದಿಂದ / ಇಲ್ಲದಿರುವುದನ್ನು @reason-with(-ಉವುದರಿಂದ)
    story.1:
      say: P2 ಊರಿಗೆ=town+to | V2 ಬಂದ=arrive:ಬರು+PAST+RELATIVE | T ಹತ್ತು=ten ವರ್ಷಗಳ=year+PLURAL+GENITIVE ನಂತರ=after | S ಮಿಯಾ=mia | O ತನ್ನ=her:ತನ್ನ ಎಲ್ಲಾ=all ಸ್ನೇಹಿತರನ್ನೂ=friend+PLURAL+ACCUSATIVE | P ರಾತ್ರಿಯ_ಊಟಕ್ಕೆ=dinner+to | V ಆಹ್ವಾನಿಸಿದಳು=invite+PAST .
      clauses: 2=in-T
    story.2:
      say: S2 ನಾನು=i | O2 ನಿಮ್ಮನ್ನು=you-plural+ACCUSATIVE | T2 ಆಗಾಗ=often | V2 ಕಾಯಿಸಿದ್ದೇನೆ=wait+CAUSATIVE+PERFECT | L2 ಎಂಬುದೇನೋ=that-clause:ಎಂಬುದು+CONTRAST | C ನಿಜ=true>admittedly , | L3 ಆದರೆ=but | T4 ಇಂದು_ರಾತ್ರಿ=tonight | T4b ಮೊದಲು=first-adv>first | V4 ಬಂದವಳು=arrive:ಬರು+NOMINALIZER | C3 ನಾನೇ=i+EMPHASIS .
      clauses: 2=S 3=main 4=S3
    story.3:
      say: S2 ನಾನು=i | P2 ಇಲ್ಲಿಗೆ=here+to | M2 ಅಪರಿಚಿತಳಾಗಿ=stranger+as | V2 ಬಂದಿದ್ದರಿಂದ=come+because | S ನಿಮ್ಮ=your:ನಿಮ್ಮ ಸ್ನೇಹ=friendship | C ಇನ್ನಷ್ಟು=all-the-more ಅಮೂಲ್ಯ=precious .
    story.4:
      say: M ಅಘೋಷಿತ=tacit ಒಪ್ಪಂದದಂತೆ=agreement+in-accordance-with , | S2 ಲಿಯೋ=leo | O2 ಅವಳ=her ಕೈಗಡಿಯಾರವನ್ನು=watch-noun+ACCUSATIVE | M2 ಒಂದು=one ಗಂಟೆ=hour ಮುಂದೆ=ahead | V2 ಇಟ್ಟಿದ್ದನ್ನು=put+VERBAL_NOUN>set-clock | S ಯಾರೂ=nobody:ಯಾರೂ | V ಪ್ರಸ್ತಾಪಿಸಲಿಲ್ಲ=mention+not+PAST .
      clauses: 2=O
    story.5:
      say: X ಪ್ರೀತಿಯ=dear ಮಿಯಾ=mia , | S ನೀವು=you:ನೀವು | T ಪ್ರತಿ_ಸಲ=always:ಪ್ರತಿ_ಸಲ | O ಸಮಯ=time>punctual | V ಪಾಲಿಸದಿರಬಹುದು=obey+not+may , | L2 ಆದರೆ=but | S2 ನಿಮಗಾಗಿ=you:ನೀವು+for ಕಾದದ್ದು=wait+VERBAL_NOUN>wait-noun | T2 ಯಾವಾಗಲೂ=always | C2 ಸಾರ್ಥಕವಾಗಿದೆ=worth:ಸಾರ್ಥಕ+be .
      clauses: 2=main
  questions:
    - ಮಿಯಾ ಏನನ್ನು ಆಚರಿಸುತ್ತಿದ್ದಳು? | ಊರಿಗೆ ಬಂದು ಹತ್ತು ವರ್ಷವಾದದ್ದನ್ನು. | ತನ್ನ ಹುಟ್ಟುಹಬ್ಬವನ್ನು. | ಹೊಸ ಸ್ಟುಡಿಯೋ ತೆರೆದದ್ದನ್ನು.
    - ಅವಳು ಎಲ್ಲರಿಗಿಂತ ಮೊದಲು ಬಂದದ್ದು ಏಕೆ? | ಲಿಯೋ ಅವಳ ಕೈಗಡಿಯಾರದ ಸಮಯ ಬದಲಿಸಿದ್ದನು. | ಅವಳು ಟ್ಯಾಕ್ಸಿಯಲ್ಲಿ ಬಂದಿದ್ದಳು. | ಉಳಿದವರು ದಾರಿ ತಪ್ಪಿದ್ದರು.
