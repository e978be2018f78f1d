emphasis:
  title: ಒತ್ತು
  patterns:
    singling-out:
      name: ಒಬ್ಬ ವ್ಯಕ್ತಿ ಅಥವಾ ವಸ್ತುವನ್ನು ಎತ್ತಿ ತೋರಿಸುವುದು
      shape:
        - O V+ದ್ದು C
        - O V+ಉವುದು C+ಏ
      notes: single-out-with(-ದ್ದು) single-out-with(-ಏ) focus-last
      forms:
        - ಪತ್ತೆಹಚ್ಚಿದಳು → ಪತ್ತೆಹಚ್ಚಿದ್ದು
        - ನೀವು → ನೀವೇ
    leading-up:
      name: ಮುಖ್ಯ ವಿಷಯಕ್ಕೆ ಪೀಠಿಕೆ ಹಾಕುವುದು
      shape: … V+ಉವುದು ಏನೆಂದರೆ , C
      notes: lead-up-with(ಏನೆಂದರೆ) action-as-noun-with(-ಉವುದು) focus-last
      forms:
        - ಬೇಕು → ಬೇಕಾಗಿರುವುದು
        - ಮಾಡಬೇಕು → ಮಾಡಬೇಕಾದದ್ದು
  sentences:
    singling-out.1:
      say: P2 ಹಳೆಯ=old ಸೇತುವೆಯ=bridge+GENITIVE ಹತ್ತಿರ=near | O2 ಪಳೆಯುಳಿಕೆಯನ್ನು=fossil+ACCUSATIVE | V2 ಪತ್ತೆಹಚ್ಚಿದ್ದು=find:ಪತ್ತೆಹಚ್ಚು+PAST+VERBAL_NOUN@single-out-with(-ದ್ದು) | C@focus-last ನೀನಾ=nina .
      clauses: 2=S
      also:
        - O2 P2 V2 C
        - C (P2 O2) V2
      not: ಪತ್ತೆಹಚ್ಚಿದ್ದು > ಪತ್ತೆಹಚ್ಚಲು / ಪತ್ತೆಹಚ್ಚಿ / ಯಾರು ಪತ್ತೆಹಚ್ಚಿ @single-out-with(-ದ್ದು)
    singling-out.2:
      say: O2 ಈ=this ವಿನ್ಯಾಸವನ್ನು=design+ACCUSATIVE | V2 ಇಷ್ಟು=so-degree:ಇಷ್ಟು ಸುಂದರವಾಗಿಸುವುದು=beautiful+make+VERBAL_NOUN | C@focus-last [ ಅದರ=its ] ಸರಳತೆಯೇ=simplicity+EMPHASIS@single-out-with(-ಏ) .
      clauses: 2=S
      also: (C O2) V2
    singling-out.3:
      say: S3 ನಾನು=i | O3 ಸ್ಟುಡಿಯೋ=studio | V3 ಮುಚ್ಚಲು=close+INFINITIVE | V3b ಬಯಸಿದಾಗ=want:ಬಯಸು+when-link | R2 [ ನನಗೆ=i+DATIVE ] | V2 ಧೈರ್ಯ_ಹೇಳಿದ್ದು=reassure+PAST+VERBAL_NOUN | C@focus-last ನೀವೇ=you:ನೀವು+EMPHASIS@single-out-with(-ಏ) .
      clauses: 2=S 3=under-2
      also:
        - S3 O3 V3 V3b (C R2) V2
        - C S3 O3 V3 V3b R2 V2
        - ಸ್ಟುಡಿಯೋ ಮುಚ್ಚಲು ಬಯಸಿದಾಗ ನನಗೆ ಧೈರ್ಯ ಹೇಳಿದ್ದು ನೀವೇ.
        - O3 V3 S3 V3b (R2 V2 C / C R2 V2)
      not: ನೀವೇ > ನಿಮ್ಮನ್ನೇ / ನಿಮ್ಮಲ್ಲೇ @form-needed(NOMINATIVE) / ನೀನೇ @polite-you(ನೀವು)
    singling-out.4:
      say: S2 ನಾವು=we | T2 ಮೊದಲ_ಬಾರಿ=first-time | P2 [ ಒಂದು=INDEFINITE ] ದೊಡ್ಡ=large ಯೋಜನೆಯಲ್ಲಿ=project+in | V2 ಜೊತೆಗೂಡಿ_ಕೆಲಸ_ಮಾಡಿದ್ದು=collaborate+PAST+VERBAL_NOUN@single-out-with(-ದ್ದು) | C@focus-last ಟೋಕಿಯೋದಲ್ಲೇ=tokyo+in+EMPHASIS .
      clauses: 2=S
      also: (S2 T2 P2) V2 C / (C S2) (T2 P2) V2
    singling-out.5:
      say: O2 ಸಹೋದ್ಯೋಗಿಗಳನ್ನು=colleague+PLURAL+ACCUSATIVE | V2 ನೋಯಿಸುವುದು=offend+VERBAL_NOUN | C ಅವನ=his ಕೊಂಕೇ=sarcasm+EMPHASIS@single-out-with(-ಏ) | L [ ಹೊರತು=but-rather:ಹೊರತು ] , | Cb [ ಅವನ=his ] ಟೀಕೆಯಲ್ಲ=criticism+not .
      clauses: 2=S
      also:
        - O2 V2 Cb , C
        - ಅವನ ಸಹೋದ್ಯೋಗಿಗಳನ್ನು ನೋಯಿಸುವುದು ಅವನ ಕೊಂಕೇ ಹೊರತು, ಟೀಕೆಯಲ್ಲ.
        - ಅವನ ಸಹೋದ್ಯೋಗಿಗಳನ್ನು ನೋಯಿಸುವುದು ಅವನ ಟೀಕೆಯಲ್ಲ, ಕೊಂಕೇ.
        - ಸಹೋದ್ಯೋಗಿಗಳನ್ನು ನೋಯಿಸುವುದು ಅವನ ಟೀಕೆಯಲ್ಲ, ಕೊಂಕೇ.
        - Cb , C O2 V2 / C O2 V2 , Cb
      not: ಟೀಕೆಯಲ್ಲ > ಟೀಕೆಯಿಲ್ಲ @word-for-this-sense(ಅಲ್ಲ,ಇಲ್ಲ) / ಇಲ್ಲ ಟೀಕೆಯನ್ನು / ಟೀಕೆಯನ್ನು ಇಲ್ಲ @negation-with(ಅಲ್ಲ)
    leading-up.1:
      say: E2 ನನಗೆ=i+DATIVE | V2 ಬೇಕಾಗಿರುವುದು=need+VERBAL_NOUN@lead-up-with(-ಉವುದು) | M3 ಚೆನ್ನಾಗಿ=well>good | V3 ಗಾಳಿಯಾಡುವ=ventilation:ಗಾಳಿಯಾಡುವಿಕೆ+RELATIVE | C [ ಒಂದು=INDEFINITE ] ವಿಶಾಲವಾದ=spacious ಕೋಣೆ=room .
      clauses: 2=S 3=in-C
      also:
        - M3 V3 C E2 V2
        - ನನಗೆ ಬೇಕಾಗಿರುವುದು ಒಂದು ವಿಶಾಲವಾದ, ಚೆನ್ನಾಗಿ ಗಾಳಿಯಾಡುವ ಕೋಣೆ.
        - ನನಗೆ ಬೇಕಾಗಿರುವುದು ಒಂದು ಚೆನ್ನಾಗಿ ಗಾಳಿಯಾಡುವ ವಿಶಾಲವಾದ ಕೋಣೆ.
        - ನನಗೆ ಬೇಕಾಗಿರುವುದು ಚೆನ್ನಾಗಿ ಗಾಳಿಯಾಡುವ ವಿಶಾಲವಾದ ಒಂದು ಕೋಣೆ.
        - ನನಗೆ ಬೇಕಾಗಿರುವುದು ವಿಶಾಲವಾದ, ಚೆನ್ನಾಗಿ ಗಾಳಿಯಾಡುವ ಒಂದು ಕೋಣೆ.
      not: ಬೇಕಾಗಿರುವುದು > ಏನು ಬೇಕಾಗಿ / ಬೇಕಾಗಿ / ಬೇಕಾಗಲು @lead-up-with(-ಉವುದು)
    leading-up.2:
      say: P2 ನೀನಾಳಲ್ಲಿ=nina+in | S2 ನಾವು=we | M2 ಅತಿ_ಹೆಚ್ಚು=most:ಅತಿ_ಹೆಚ್ಚು | V2 ಮೆಚ್ಚುವುದು=admire+VERBAL_NOUN | L [ ಏನೆಂದರೆ=LINKER@lead-up-with(ಏನೆಂದರೆ) ] , | C ಕಷ್ಟದ=difficult ಕಾಲದಲ್ಲಿ=times-period+in ಅವಳಿಗಿರುವ=she+have ಚೇತರಿಕೆಯ_ಶಕ್ತಿ=resilience .
      clauses: 2=S
      also: S2 P2 M2 V2 L , C
    leading-up.3:
      say: O2 ಸಂಶೋಧಕರನ್ನು=researcher+PLURAL+ACCUSATIVE | V2 ಕಾಡುತ್ತಿರುವುದು=worry-someone+VERBAL_NOUN | L [ ಏನೆಂದರೆ=LINKER@lead-up-with(ಏನೆಂದರೆ) ] , | C ನಮ್ಮ=our ನದಿಗಳಲ್ಲಿನ=river+PLURAL+in ಜೀವವೈವಿಧ್ಯದ=biodiversity+GENITIVE ನಷ್ಟ=loss .
      clauses: 2=S
      also: C O2 V2
      not: ಕಾಡುತ್ತಿರುವುದು > ಕಾಡುತ್ತಾ / ಕಾಡಲು / ಕಾಡುತ್ತಿರುವ @verb-form-before(ಏನೆಂದರೆ,VERBAL_NOUN)
    leading-up.4:
      say: T2 ನೀರಸ=tedious ಸಭೆಯ=meeting+GENITIVE ನಂತರ=after | E2 ನನಗೆ=i+DATIVE | V2 ಬೇಕಾಗಿರುವುದು=want+VERBAL_NOUN@lead-up-with(-ಉವುದು) | C@focus-last [ ಒಂದು=INDEFINITE ] ಚೇತೋಹಾರಿ=refreshing ವಾಯುವಿಹಾರ=walk-noun ಮಾತ್ರ=only .
      clauses: 2=S
      also:
        - E2 T2 V2 C
        - (T2 E2) C V2 / T2 C E2 V2
        - ಒಂದು ನೀರಸ ಸಭೆಯ ನಂತರ ನನಗೆ ಬೇಕಾಗಿರುವುದು ಚೇತೋಹಾರಿ ವಾಯುವಿಹಾರ ಮಾತ್ರ.
    leading-up.5:
      say: S2 [ ನೀವು=you:ನೀವು ] | T2 ಮೊದಲು=first-adv | V2 ಮಾಡಬೇಕಾದದ್ದು=do+should+VERBAL_NOUN | L [ ಏನೆಂದರೆ=LINKER@lead-up-with(ಏನೆಂದರೆ) ] , | O3 ಅಡುಗೆಮನೆಯ=kitchen+GENITIVE ಪ್ರತಿಯೊಂದು=every:ಪ್ರತಿಯೊಂದು ಉಪಕರಣದ=appliance+GENITIVE | V3 ಪ್ಲಗ್_ತೆಗೆಯುವುದು=unplug+VERBAL_NOUN .
      clauses: 2=S 3=C
      also: T2 S2 V2 L , O3 V3
      not: ಮಾಡಬೇಕಾದದ್ದು > ಮಾಡಬೇಕಾದ / ಮಾಡಲು / ಮಾಡುತ್ತಾ @verb-form-before(ಏನೆಂದರೆ,VERBAL_NOUN)
    story.1:
      say: P2 ತೋಟದಿಂದ=garden+from | S2 ಇನ್ನೊಂದು=other:ಇನ್ನೊಂದು ಸಸಿ=seedling | V2 ಕಣ್ಮರೆಯಾಗಿರುವುದು=disappear:ಕಣ್ಮರೆಯಾಗು+VERBAL_NOUN | T ಪ್ರತಿ=every ದಿನ=day ಬೆಳಿಗ್ಗೆ=morning | E ಸಿಲ್ವಾ_ಅವರಿಗೆ=mr-silva+DATIVE | V ಕಂಡುಬರುತ್ತಿತ್ತು=discover:ಕಂಡುಬರು+PAST+HABITUAL .
      clauses: 2=S
    story.2:
      say: O3 ನನ್ನ=my ತರಕಾರಿಗಳನ್ನು=vegetable+PLURAL+ACCUSATIVE | V3 ನಾಶಮಾಡುತ್ತಿರುವುದು=destroy+VERBAL_NOUN | C2 ನಿಮ್ಮ=your:ನಿಮ್ಮ ನಾಯಿಯೇ=dog+EMPHASIS | L2 ಎಂದು=that-clause | E ನನಗೆ=i+DATIVE | V ಖಾತ್ರಿಯಿದೆ=certain:ಖಾತ್ರಿ+be .
      clauses: 2=S 3=S2
    story.3:
      say: T2 ಚಳಿಯ=chilly ಒಂದು=one ರಾತ್ರಿಯಿಡೀ=night+all | M2 ಅವರ=he:ಅವರು+GENITIVE ಜೊತೆ=with | O2 ತೋಟ=garden | V2 ಕಾಯಲು=watch:ಕಾಯು+INFINITIVE | S ಟಾಮ್=tom | M ಒಲ್ಲದ_ಮನಸ್ಸಿನಿಂದ=reluctantly | V ಒಪ್ಪಿದನು=agree-consent+PAST .
      clauses: 2=O
    story.4:
      say: T2 ಮಧ್ಯರಾತ್ರಿ=midnight | S2 ಅವರು=they | V2 ಕಂಡದ್ದು=see:ಕಾಣು+PAST+VERBAL_NOUN , | P3 ಲೆಟಿಸ್=lettuce ಕಡೆಗೆ=toward | V3 ಪಥಸಂಚಲನ_ಮಾಡುತ್ತಿದ್ದ=march-verb+RELATIVE | C ಬಸವನಹುಳುಗಳ=snail+PLURAL+GENITIVE ಸೈನ್ಯ=army .
      clauses: 2=S 3=in-C
    story.5:
      say: T ಮರುದಿನ=next+day:ಮರುದಿನ | E ನಾಯಿಗೆ=dog+DATIVE | S ಔಪಚಾರಿಕ=formal ಕ್ಷಮಾಯಾಚನೆಯೂ=apology:ಕ್ಷಮಾಯಾಚನೆ+and ಭಾರೀ=enormous:ಭಾರೀ ಮೂಳೆಯೂ=bone+and | V ಸಿಕ್ಕಿದವು=receive:ಸಿಗು+PAST .
  questions:
    - ತರಕಾರಿಗಳನ್ನು ನಾಶಮಾಡುತ್ತಿದ್ದುದು ಯಾವುದು? | ಬಸವನಹುಳುಗಳು. | ಪಾರಿವಾಳಗಳು. | ಟಾಮ್‌ನ ನಾಯಿ.
    - ಕ್ಷಮಾಯಾಚನೆಯ ಜೊತೆ ನಾಯಿಗೆ ಇನ್ನೇನು ಸಿಕ್ಕಿತು? | ಮೂಳೆ. | ಚೆಂಡು. | ಕಂಬಳಿ.

whatever-happens:
  title: ಏನೇ ಆದರೂ
  patterns:
    no-matter-how:
      name: ಪ್ರಮಾಣ ಎಷ್ಟೇ ಇದ್ದರೂ ವ್ಯತ್ಯಾಸವಿಲ್ಲ ಎನ್ನುವುದು
      shape: ಎಷ್ಟೇ V+ಅರೂ S V
      notes: no-matter-with(ಎಷ್ಟೇ) fixed-pair(ಎಷ್ಟೇ,-ಅರೂ)
    covering-every-case:
      name: ಎಲ್ಲಾ ಸಾಧ್ಯತೆಗಳನ್ನೂ ಒಳಗೊಳ್ಳುವುದು
      shape:
        - ಏನೇ V+ಅರೂ S V
        - V+ಅಲಿ ಬಿಡಲಿ , S V
      notes: no-matter-with(ಏನೇ) whether-or-not-with(-ಅಲಿ_ಬಿಡಲಿ)
      forms:
        - ಏನು → ಏನೇ ಆದರೂ
        - ಯಾರು → ಯಾರೇ ಆದರೂ
        - ಎಲ್ಲಿಗೆ → ಎಲ್ಲಿಗೇ ಹೋದರೂ
  sentences:
    no-matter-how.1:
      say: M2 ಎಷ್ಟೇ=how-much+no-matter@no-matter-with(ಎಷ್ಟೇ) | V2 ಸುಸ್ತಾಗಿದ್ದರೂ=tired+be+even-if | S ಸಾರಾ=sara | M [ ತನ್ನ=her:ತನ್ನ ] ರೋಗಿಗಳ=patient+PLURAL+GENITIVE ಜೊತೆ=with | T ಯಾವಾಗಲೂ=always | Mb ನಾಜೂಕಾಗಿ=tactful | V ವರ್ತಿಸುತ್ತಾಳೆ=act>be .
      also: (S M2-V2) (M T Mb) V
      not: ಸುಸ್ತಾಗಿದ್ದರೂ > ಸುಸ್ತಾಗಿದ್ದರೆ / ಸುಸ್ತಾಗಿದೆ / ಸುಸ್ತಾಗಲು @fixed-pair(ಎಷ್ಟೇ,-ಅರೂ)
    no-matter-how.2:
      say: S2 [ ನೀನು=you ] | O2 [ ನನ್ನನ್ನು=i+ACCUSATIVE ] | M2 ಎಷ್ಟೇ=how-much+no-matter@no-matter-with(ಎಷ್ಟೇ) | V2 ಹೊಗಳಿದರೂ=praise+even-if>flatter | S [ ನಾನು=i ] | R [ ನಿನಗೆ=you+DATIVE ] | O [ ನನ್ನ=my ] ಕಾರನ್ನು=car+ACCUSATIVE | V ಕೊಡುವುದಿಲ್ಲ=give+not>lend+not .
      also: (S2 O2 M2) V2 (S R O) V
    no-matter-how.3:
      say: S2 [ ನಾವು=we ] | O2 ಬಾಲ್ಕನಿಯನ್ನು=balcony+ACCUSATIVE | T2 ಎಷ್ಟೇ=how-many+no-matter@no-matter-with(ಎಷ್ಟೇ) ಸಲ=time-occasion>often | V2 ಸ್ವಚ್ಛಗೊಳಿಸಿದರೂ=clean-verb+even-if | S ಪಾರಿವಾಳಗಳು=pigeon+PLURAL | T [ ಯಾವಾಗಲೂ=always ] | V ಮರಳಿ_ಬರುತ್ತವೆ=return:ಮರಳಿ_ಬರು .
      also: (S2 O2 T2) V2 (S T) V
      not: ಸ್ವಚ್ಛಗೊಳಿಸಿದರೂ > ಸ್ವಚ್ಛಗೊಳಿಸಿದರೆ / ಸ್ವಚ್ಛಗೊಳಿಸುತ್ತೇವೆ / ಸ್ವಚ್ಛಗೊಳಿಸಲು @fixed-pair(ಎಷ್ಟೇ,-ಅರೂ)
    no-matter-how.4:
      say: C2 ಎಷ್ಟೇ=how-much+no-matter@no-matter-with(ಎಷ್ಟೇ) ನಂಬಲರ್ಹವಾಗಿ=credible>plausible | V2 ತೋರಿದರೂ=seem+even-if>sound-verb | S ಪತ್ರಕರ್ತರು=journalist | O ಪ್ರತಿಯೊಂದು=every:ಪ್ರತಿಯೊಂದು ವದಂತಿಯನ್ನೂ=rumor+ACCUSATIVE | V ಪರಿಶೀಲಿಸಬೇಕು=check+must .
      also: (C2-V2 S O) V
    no-matter-how.5:
      say: S2 ಕೆಲಸ=task | C2 ಎಷ್ಟೇ=how-much+no-matter@no-matter-with(ಎಷ್ಟೇ) ಕಠಿಣವಾಗಿ=daunting:ಕಠಿಣ | V2 ತೋರಿದರೂ=seem+even-if | S ಈ=this ಮಹಿಳೆಯರು=woman+PLURAL | O [ ಅದನ್ನು=it+ACCUSATIVE ] | V ಮುಗಿಸುತ್ತಾರೆ=finish .
      also: (S S2 C2 V2 O / S2 C2 V2 O S) V
      not: ತೋರಿದರೂ > ತೋರಿದರೆ / ತೋರುತ್ತದೆ / ತೋರಲು @fixed-pair(ಎಷ್ಟೇ,-ಅರೂ)
    covering-every-case.1:
      say: P2 ಕೆಲಸದಲ್ಲಿ=work-noun+at | S2 ಏನೇ=whatever@no-matter-with(ಏನೇ) | V2 ಆದರೂ=happen+even-if | S [ ನೀನು=you ] | T ಯಾವಾಗಲೂ=always | R ನನ್ನ=i+GENITIVE ಬಳಿ=near:ಬಳಿ>with | V ಹೇಳಿಕೊಳ್ಳಬಹುದು=confide+can .
      also: (P2 S2 V2 (S T R) / S P2 S2 V2 (T R)) V
      not: ಆದರೂ > ಆದರೆ / ಆಗುತ್ತದೆ / ಆಗಲು @fixed-pair(ಏನೇ,-ಅರೂ)
    covering-every-case.2:
      say: S2 ಈ=this ಚತುರ=ingenious ಯಂತ್ರವ್ಯವಸ್ಥೆಯನ್ನು=mechanism+ACCUSATIVE ವಿನ್ಯಾಸಗೊಳಿಸಿದವರು=design-verb+PAST+NOMINALIZER | C2 ಯಾರೇ=whoever@no-matter-with(ಯಾರೇ) | V2 ಆಗಿರಲಿ=be:ಆಗಿರು+OPTATIVE , | E ಅವರಿಗೆ=they+DATIVE | M ಗಡಿಯಾರಗಳ=clock+PLURAL+GENITIVE ಬಗ್ಗೆ=about | Mb ಬಹಳ=much | V ಗೊತ್ತಿತ್ತು=know+PAST .
      also:
        - S2 C2 V2 , M E Mb V
        - ಈ ಚತುರ ಯಂತ್ರವ್ಯವಸ್ಥೆಯನ್ನು ವಿನ್ಯಾಸಗೊಳಿಸಿದವರು ಯಾರೇ ಆಗಿರಲಿ, ಗಡಿಯಾರಗಳ ಬಗ್ಗೆ ಬಹಳ ಗೊತ್ತಿತ್ತು.
    covering-every-case.3:
      say: S2 ಫಲಿತಾಂಶ=result | V2 ಇಷ್ಟವಾಗಲಿ=like:ಇಷ್ಟವಾಗು+whether ಬಿಡಲಿ=let+whether>or+not@whether-or-not-with(-ಅಲಿ_ಬಿಡಲಿ) , | S [ ನಾವು=we ] | O ಬಿಲ್=invoice | V ಪಾವತಿಸಲೇಬೇಕು=pay+must+EMPHASIS .
      also:
        - S S2 V2 , O V / S O V , S2 V2
        - S2 V2 , O S V
      not: ಇಷ್ಟವಾಗಲಿ > ಇಷ್ಟವಾಗಲು / ಇಷ್ಟವಾದರೆ / ಇಷ್ಟವಾಗುತ್ತದೆ @whether-or-not-with(-ಅಲಿ_ಬಿಡಲಿ)
    covering-every-case.4:
      say: S ಮಿಯಾ=mia | P2 ಎಲ್ಲಿಗೇ=wherever@no-matter-with(ಎಲ್ಲಿಗೇ) | V2 ಹೋದರೂ=go+even-if | O [ ಒಂದು=INDEFINITE ] ಸ್ಕೆಚ್_ಪುಸ್ತಕ=sketchbook ಮತ್ತು=and ಕೆಲವು=a-few ಪೆನ್ಸಿಲ್‌ಗಳನ್ನು=pencil+PLURAL+ACCUSATIVE | V ಒಯ್ಯುತ್ತಾಳೆ=take:ಒಯ್ಯು .
      also: (P2 V2 S O / S O P2 V2) V
      not: ಹೋದರೂ > ಹೋದರೆ / ಹೋಗುತ್ತಾಳೆ / ಹೋಗಲು @fixed-pair(ಎಲ್ಲಿಗೇ,-ಅರೂ)
    covering-every-case.5:
      say: S [ ನೀವು=you:ನೀವು ] | O2 ಯಾವುದೇ=whichever@no-matter-with(ಯಾವುದೇ) ಪ್ರವಾಸ_ಯೋಜನೆಯನ್ನು=itinerary+ACCUSATIVE | V2 ಆರಿಸಿದರೂ=choose+even-if | P ಪರ್ಯಾಯ_ದ್ವೀಪದಲ್ಲಿ=peninsula+in | O ಎರಡು=two ರಾತ್ರಿಗಳನ್ನು=night+PLURAL+ACCUSATIVE | V ಕಳೆಯುತ್ತೀರಿ=spend-time .
      also: (S O2-V2) (P O) V
    story.1:
      say: S3 ಏನೇ=whatever | V3 ಆದರೂ=happen+even-if | P2 ಅವಳ=her ಪಾರ್ಟಿಯಲ್ಲಿ=party+at | O2 ಗಿಟಾರ್=guitar | V2 ನುಡಿಸುವುದಾಗಿ=play-music+that-clause | S ಒಮರ್=omar | R ಮಗಳಿಗೆ=daughter+to | V ಮಾತು_ಕೊಟ್ಟಿದ್ದನು=promise+PAST_PERFECT .
      clauses: 2=O 3=under-2
    story.2:
      say: T ಆ=that ದಿನ=day | M2 ಎಷ್ಟೇ=how-much+no-matter | V2 ಹುಡುಕಿದರೂ=search+even-if | E ಅವನಿಗೆ=he+DATIVE | S ಗಿಟಾರ್=guitar | V ಸಿಗಲಿಲ್ಲ=find+not+PAST .
    story.3:
      say: E2 ನಿನ್ನ=you+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S2 ವಾದ್ಯ=instrument | V2 ಇರಲಿ=be+whether>have+whether ಬಿಡಲಿ=let+whether>or+not , | S ಹತ್ತು=ten ಮಕ್ಕಳು=child+PLURAL | O ಸಂಗೀತ_ಕಛೇರಿಯನ್ನು=concert+ACCUSATIVE | V ನಿರೀಕ್ಷಿಸುತ್ತಿದ್ದಾರೆ=expect+PROGRESSIVE .
    story.4:
      say: S ಅವನು=he | O ಪಾತ್ರೆಗಳನ್ನೂ=pot+PLURAL+and ಮರದ=wooden ಚಮಚಗಳನ್ನೂ=spoon+PLURAL+and | V ಹಂಚಿದನು=hand-out+PAST ; | S2 ಆ=that ದಿಢೀರ್=spontaneous:ದಿಢೀರ್ ಸಂಗೀತ_ಕಛೇರಿ=concert | O2 ಅದ್ಭುತ=phenomenal ಯಶಸ್ಸು=success | V2 ಕಂಡಿತು=see:ಕಾಣು+PAST>be .
      clauses: 2=main
    story.5:
      say: P2 ನಿನ್ನ=your ಪಾತ್ರೆಗಳಿಂದ=pot+PLURAL+from | T2 ಇದುವರೆಗೆ=ever:ಇದುವರೆಗೆ | V2 ಹೊರಬಂದದ್ದರಲ್ಲಿ=come+out+among | S ಇದೇ=this:ಇದು+EMPHASIS>that | C ಅತ್ಯುತ್ತಮ=good:ಉತ್ತಮ+SUPERLATIVE .
  questions:
    - ಒಮರ್‌ನ ಸಮಸ್ಯೆ ಏನಾಗಿತ್ತು? | ಅವನ ಗಿಟಾರ್ ಕಳೆದುಹೋಗಿತ್ತು. | ಅವನ ಕೈಗೆ ಪೆಟ್ಟಾಗಿತ್ತು. | ಅವನಿಗೆ ಹಾಡುಗಳು ಮರೆತುಹೋಗಿದ್ದವು.
    - ಮಕ್ಕಳು ಪಾತ್ರೆಗಳಿಂದ ಏನು ಮಾಡಿದರು? | ಸಂಗೀತ ನುಡಿಸಿದರು. | ಸೂಪ್ ಮಾಡಿದರು. | ಗೋಪುರ ಕಟ್ಟಿದರು.

hindsight:
  title: ಹಿನ್ನೋಟ
  patterns:
    another-present:
      name: ಹಿಂದೆ ಬೇರೆ ರೀತಿ ನಡೆದಿದ್ದರೆ ಇಂದು ಹೇಗಿರುತ್ತಿತ್ತು
      shape: O V+ಇದ್ದರೆ ಈಗ S V+ಇರುತ್ತಿತ್ತು
      notes: mixed-condition unreal-past-with(-ಇದ್ದರೆ) unreal-result-with(ಇರುತ್ತಿತ್ತು)
      forms:
        - ಇದೆ → ಇರುತ್ತಿತ್ತು
        - ಇಲ್ಲ → ಇರುತ್ತಿರಲಿಲ್ಲ
    deducing-the-past:
      name: ಏನು ನಡೆದಿರಬೇಕು ಎಂದು ಊಹಿಸುವುದು
      shape:
        - S O V+ಇರಬೇಕು
        - S O V+ಇರಬಹುದು
        - S V+ಇರಲು ಸಾಧ್ಯವಿಲ್ಲ
      notes: past-deduction-with(-ಇರಬೇಕು) possibility-with(-ಇರಬಹುದು)
      forms:
        - ತಿನ್ನಬೇಕು → ತಿಂದಿರಬೇಕು
        - ಇಡಬಹುದು → ಇಟ್ಟಿರಬಹುದು
  sentences:
    another-present.1:
      say: S2 [ ನಾನು=i ] | T2 ನಿನ್ನೆ_ರಾತ್ರಿ=last-night | O2 [ ನನ್ನ=my ] ಫೋನ್=phone | V2 ಚಾರ್ಜ್_ಮಾಡಿದ್ದರೆ=charge-battery+PERFECT+if | T ಈಗ=now | S [ ನಾವು=we ] | V ದಾರಿ_ತಪ್ಪಿರುತ್ತಿರಲಿಲ್ಲ=lost+be+not+CONDITIONAL@mixed-condition .
      also: (S2 T2 O2) V2 (T S) V
      not: ಚಾರ್ಜ್_ಮಾಡಿದ್ದರೆ > ಚಾರ್ಜ್_ಮಾಡುವುದಾದರೆ / ಚಾರ್ಜ್_ಮಾಡಿದ್ದೆ / ಚಾರ್ಜ್_ಮಾಡಲು @unreal-past-with(-ಇದ್ದರೆ)
    another-present.2:
      say: S2 [ ನೀನು=you ] | O2 ಒಳ್ಳೆಯ=good ಶೂಗಳನ್ನು=shoe+PLURAL+ACCUSATIVE | V2 ಧರಿಸಿದ್ದರೆ=wear+PERFECT+if | T ಈಗ=now | E [ ನಿನಗೆ=you+DATIVE ] | S ಬೊಬ್ಬೆಗಳು=blister+PLURAL | V ಇರುತ್ತಿರಲಿಲ್ಲ=be+not+CONDITIONAL>have+not@mixed-condition .
      also: (S2 O2) V2 (T E S) V
      not: ಇರುತ್ತಿರಲಿಲ್ಲ > ಇರಲಿಲ್ಲ / ಇರುತ್ತಿಲ್ಲ / ಇರಬೇಡ @mixed-condition
    another-present.3:
      say: O2 [ ತನ್ನ=his:ತನ್ನ ] ಶಿಷ್ಯವೃತ್ತಿಯನ್ನು=apprenticeship+ACCUSATIVE | V2 ಮುಗಿಸಿದ್ದರೆ=finish+PERFECT+if | S [ ಅವನು=he ] | T ಇಂದು=today | C ಬಡಗಿ=carpenter | V ಆಗಿರುತ್ತಿದ್ದನು=be:ಆಗಿರು+CONDITIONAL@mixed-condition .
      also: (S O2 V2 T / O2 V2 T S) C V
    another-present.4:
      say: S2 [ ಅವರು=they ] | O2 [ ತಮ್ಮ=their:ತಮ್ಮ ] ಪಿತ್ರಾರ್ಜಿತ_ಆಸ್ತಿಯನ್ನು=inheritance+ACCUSATIVE | V2 ಪೋಲು_ಮಾಡದಿದ್ದರೆ=squander+not+if | S ಹಣ್ಣಿನ_ತೋಟ=orchard | T ಇನ್ನೂ=still | C ಅವರದೇ=their+EMPHASIS>own-verb | V ಆಗಿರುತ್ತಿತ್ತು=be:ಆಗಿರು+CONDITIONAL@mixed-condition .
      also: (S2 O2) V2 (S T) C V
      not: ಆಗಿರುತ್ತಿತ್ತು > ಆಯಿತು / ಆಗುತ್ತಿದೆ @mixed-condition / ಆಗಿರುತ್ತಿದ್ದರು @verb-agrees
    another-present.5:
      say: S2 [ ಅವಳ=her ] ತಂದೆತಾಯಿ=parent | M2 ಅಷ್ಟೊಂದು=so-degree+much | V2 ತ್ಯಾಗ_ಮಾಡದಿದ್ದರೆ=sacrifice-verb+not+if | S ಸಾರಾ=sara | T ಇಂದು=today | C ವೈದ್ಯೆ=doctor+FEMININE | V ಆಗಿರುತ್ತಿದ್ದಳೇ=be:ಆಗಿರು+CONDITIONAL+QUESTION@mixed-condition ?
      also: (S S2 M2 V2 T / S2 M2 V2 T S) C V
    deducing-the-past.1:
      say: S ಯಾರೋ=someone | O ಕೇಕನ್ನು=cake+ACCUSATIVE | V ತಿಂದಿರಬೇಕು=eat+must-deduction@past-deduction-with(-ಇರಬೇಕು) , | L2 [ ಏಕೆಂದರೆ=because ] | P2 ಎಲ್ಲೆಡೆ=everywhere | S2 ಚೂರುಗಳು=crumb+PLURAL | V2 ಬಿದ್ದಿವೆ=fall+PERFECT>exist .
      also: (S O) V , L2 (P2 S2) V2 / (P2 S2) V2 , (S O) V
      not: ತಿಂದಿರಬೇಕು > ತಿಂದರು ಬೇಕು / ತಿಂದಬೇಕು / ಬೇಕು ತಿಂದರು @past-deduction-with(-ಇರಬೇಕು)
    deducing-the-past.2:
      say: S ನಿನ್ನ=your ಪಾಸ್‌ಪೋರ್ಟಿನ=passport+GENITIVE ಅವಧಿ=times-period:ಅವಧಿ | V ಮುಗಿದಿರಲು=end-verb+PERFECT+INFINITIVE>expire | Vb ಸಾಧ್ಯವಿಲ್ಲ=possible+not>can+not@past-deduction-with(-ಇರಲು_ಸಾಧ್ಯವಿಲ್ಲ) , | L2 [ ಏಕೆಂದರೆ=because ] | S2 [ ನೀನು=you ] | O2 [ ಅದನ್ನು=it+ACCUSATIVE ] | T2 ಕಳೆದ=last-previous ವರ್ಷವಷ್ಟೇ=year+only | V2 ನವೀಕರಿಸಿದ್ದೀಯ=renew+PERFECT .
      also: S V Vb , L2 (S2 O2 T2) V2
    deducing-the-past.3:
      say: O2 ಕಚೇರಿಯನ್ನು=office+ACCUSATIVE | V2 ಓರಣಗೊಳಿಸುವಾಗ=tidy-verb+while | S [ ನಾನು=i ] | O ರಸೀದಿಯನ್ನು=receipt+ACCUSATIVE | V ಎಲ್ಲೋ_ಇಟ್ಟು_ಮರೆತಿರಬಹುದು=misplace+may+PERFECT@past-deduction-with(-ಇರಬಹುದು) .
      also: (O2-V2 S O) V
    deducing-the-past.4:
      say: S ರೇಡಿಯೇಟರ್‌ಗಳು=radiator+PLURAL | C ತಣ್ಣಗಿವೆ=cold+be , | L2 [ ಹಾಗಾಗಿ=so ] | T2 ರಾತ್ರಿ=night | S2 ಹೀಟರ್=heating | V2 ನಿಂತಿರಬೇಕು=stop+must-deduction@past-deduction-with(-ಇರಬೇಕು) .
      clauses: 2=main
      also: S C , L2 S2 T2 V2
      not: ನಿಂತಿರಬೇಕು > ನಿಂತಬೇಕು / ನಿಲ್ಲಿರಬೇಕು / ನಿಂತು ಬೇಕು @past-deduction-with(ನಿಂತಿರಬೇಕು)
    deducing-the-past.5:
      say: M ದುರ್ಗಮ=difficult:ದುರ್ಗಮ ಭೂಪ್ರದೇಶದ=terrain+GENITIVE ಕಾರಣದಿಂದ=because-of | S ಪರ್ವತಾರೋಹಿಗಳು=mountaineer+PLURAL | V ಹಿಂತಿರುಗಿರಬಹುದು=turn-back+may+PERFECT@past-deduction-with(-ಇರಬಹುದು) .
      also: S M V
      not: ಹಿಂತಿರುಗಿರಬಹುದು > ಹಿಂತಿರುಗಿದಬಹುದು / ಹಿಂತಿರುಗಿ ಬಹುದು / ಬಹುದು ಹಿಂತಿರುಗಿ @past-deduction-with(-ಇರಬಹುದು)
    story.1:
      say: E ಮಿಯಾಗೆ=mia+DATIVE | P ಸ್ಟುಡಿಯೋದ=studio+GENITIVE ಬಾಗಿಲಲ್ಲಿ=door+at | S ವಯಲೆಟ್_ಹೂಗಳ=violet+PLURAL+GENITIVE ಗುಚ್ಛ=bouquet:ಗುಚ್ಛ | V ಸಿಕ್ಕಿತು=find+PAST , | L2 ಆದರೆ=but | S2 ಯಾವ=any:ಯಾವ ಚೀಟಿಯೂ=note | V2 ಇರಲಿಲ್ಲ=exist+not+PAST .
      clauses: 2=main
    story.2:
      say: S ಯಾರೋ=someone ಅಂಜುಬುರುಕ=timid ಅಭಿಮಾನಿ=admirer | O2 ಇವನ್ನು=this:ಇವು+ACCUSATIVE>they | R2 ನಿನಗಾಗಿ=you+for | V2 ಇಟ್ಟು=put+CONVERB>leave-behind | V ಓಡಿಹೋಗಿರಬೇಕು=run-away+must-deduction .
    story.3:
      say: S2 ನಾನು=i | T2 ಸಮಯಕ್ಕೆ_ಸರಿಯಾಗಿ=on-time | P2 ಕೆಲಸಕ್ಕೆ=work-noun+to | V2 ಬಂದಿದ್ದರೆ=come+PERFECT+if , | S3 ಅದು=it | C3 ಯಾರು=who | L3 ಎಂದು=QUOTATIVE | V ಗೊತ್ತಿರುತ್ತಿತ್ತು=know+CONDITIONAL .
      clauses: 3=S
    story.4:
      say: S ಅವರು=they | T ದಿನವಿಡೀ=day+all | V ಊಹಿಸುತ್ತಲೇ=speculate+while ಇದ್ದರು=be+PAST ; | T2 ಕೊನೆಗೆ=eventually>until | S2 ಒಮರ್=omar | O3 ಸಾರಾಗಾಗಿ=sara+for ತಂದಿದ್ದ=bring+PARTICIPLE ಉಡುಗೊರೆಯನ್ನು=gift+ACCUSATIVE | V3 ಹುಡುಕುತ್ತಾ=look-for+while | V2 ಒಳನುಗ್ಗಿದನು=rush-in+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: O2 ಶೂ_ಲೇಸ್=shoelace | V2 ಕಟ್ಟುವಾಗ=tie+while | S ನಾನು=i | O ಹೂಗಳನ್ನು=flower+PLURAL+ACCUSATIVE | P ಇಲ್ಲೇ=here+EMPHASIS | V ಬಿಟ್ಟಿರಬೇಕು=leave-behind+must-deduction !
  questions:
    - ಹೂಗಳನ್ನು ನಿಜವಾಗಿ ತಂದದ್ದು ಯಾರಿಗಾಗಿ? | ಸಾರಾಗಾಗಿ. | ಮಿಯಾಗಾಗಿ. | ನೀನಾಗಾಗಿ.
    - ಒಮರ್ ಹೂಗಳನ್ನು ಏಕೆ ಕೆಳಗೆ ಇಟ್ಟಿರಬಹುದು? | ಶೂ ಲೇಸ್ ಕಟ್ಟಲು. | ಫೋನಿನಲ್ಲಿ ಮಾತನಾಡಲು. | ಕೀಲಿ ಹುಡುಕಲು.

saying-it-briefly:
  title: ಚುಟುಕಾಗಿ ಹೇಳುವುದು
  patterns:
    act-after-act:
      name: ಒಂದು ಕ್ರಿಯೆಯನ್ನು ಮುಂದಿನದಕ್ಕೆ ಚುಟುಕಾಗಿ ಜೋಡಿಸುವುದು
      shape:
        - O V+ಇ , S O V
        - P V+ದ S … V
      notes: linking-verb-form(-ಇ) shared-subject relative-by-verb-form(-ದ)
      forms:
        - ಸಂಗ್ರಹಿಸು → ಸಂಗ್ರಹಿಸಿ
        - ಬೆಳೆ → ಬೆಳೆದು, ಬೆಳೆದ
    accompanying-circumstance:
      name: ಜೊತೆಜೊತೆಗೇ ನಡೆಯುವುದನ್ನು ಸೇರಿಸುವುದು
      shape:
        - S O V+ಉತ್ತಾ P V
        - S O V+ಕೊಂಡು P V
      notes: accompanying-with(-ಉತ್ತಾ) accompanying-with(-ಕೊಂಡು) shared-subject
      forms:
        - ಗೊಣಗು → ಗೊಣಗುತ್ತಾ
        - ಹಿಡಿ → ಹಿಡಿದುಕೊಂಡು
  sentences:
    act-after-act.1:
      say: O2 ಒಪ್ಪಂದದ=contract+GENITIVE ಪ್ರತಿ=every ಪುಟವನ್ನೂ=page+ACCUSATIVE | V2 ಕೂಲಂಕಷವಾಗಿ_ಪರಿಶೀಲಿಸಿ=scrutinize+CONVERB@linking-verb-form(ಪರಿಶೀಲಿಸಿ) , | S ನೊವಾಕ್_ಅವರು=ms-novak | T ಕೊನೆಗೂ=finally | O [ ಅದಕ್ಕೆ=it+DATIVE ] | V ಸಹಿ_ಹಾಕಿದರು=sign+PAST .
      also: (O2 V2 , (S T O) / S O2 V2 , (T O)) V
      not: ಕೂಲಂಕಷವಾಗಿ_ಪರಿಶೀಲಿಸಿ > ಕೂಲಂಕಷವಾಗಿ_ಪರಿಶೀಲಿಸು / ಕೂಲಂಕಷವಾಗಿ_ಪರಿಶೀಲಿಸುವುದು / ಕೂಲಂಕಷವಾಗಿ_ಪರಿಶೀಲಿಸಿತು @linking-verb-form(ಪರಿಶೀಲಿಸಿ)
    act-after-act.2:
      say: P2 ಕೆನಡಾದಲ್ಲಿ=canada+in | V2 ಬೆಳೆದ=grow-up+PAST+RELATIVE@relative-by-verb-form(ಬೆಳೆದ) | S ನಾನು=i | O ದೀರ್ಘವಾದ=long:ದೀರ್ಘ , ಕೊರೆಯುವ=icy>cold ಚಳಿಗಾಲಕ್ಕೆ=winter+to | V ಒಗ್ಗಿಕೊಂಡಿದ್ದೇನೆ=accustomed+be .
      clauses: 2=in-S
      also: ಕೆನಡಾದಲ್ಲಿ ಬೆಳೆದ ನಾನು ಕೊರೆಯುವ, ದೀರ್ಘವಾದ ಚಳಿಗಾಲಕ್ಕೆ ಒಗ್ಗಿಕೊಂಡಿದ್ದೇನೆ.
    act-after-act.3:
      say: O2 ಅಡುಗೆಮನೆಯನ್ನು=kitchen+ACCUSATIVE | V2 ನವೀಕರಿಸಿದ=renovate+PAST+PARTICIPLE | L2 ಮೇಲೆ=on>after@after-with(ಮೇಲೆ) | M ಹೊಸ=new ಪೀಠೋಪಕರಣಗಳಿಗೆ=furniture+for | E [ ನಮ್ಮ=we+GENITIVE ಬಳಿ=near:ಬಳಿ>with ] | S ಹಣ=money | V ಉಳಿಯಲಿಲ್ಲ=remain+not+PAST .
      also:
        - O2 V2 L2 E M S V
        - O2 V2 L2 M S E V
        - ನಮ್ಮ ಅಡುಗೆಮನೆಯನ್ನು ನವೀಕರಿಸಿದ ಮೇಲೆ ಹೊಸ ಪೀಠೋಪಕರಣಗಳಿಗೆ ಹಣ ಉಳಿಯಲಿಲ್ಲ.
      not: ನವೀಕರಿಸಿದ > ನವೀಕರಿಸುವ / ನವೀಕರಿಸಲು / ನವೀಕರಿಸು @fixed-pair(-ದ,ಮೇಲೆ)
    act-after-act.4:
      say: O2 ಸಾಕಷ್ಟು=enough ಮಾದರಿಗಳನ್ನು=specimen+PLURAL+ACCUSATIVE | V2 ಸಂಗ್ರಹಿಸಿ=collect+CONVERB@linking-verb-form(ಸಂಗ್ರಹಿಸಿ) | S ಸಂಶೋಧಕಿಯರು=researcher+FEMININE+PLURAL | P ಪ್ರಯೋಗಾಲಯಕ್ಕೆ=laboratory+to | V ಹಿಂತಿರುಗಿದರು=return+PAST .
      also:
        - S O2 V2 P V
        - O2 V2 P S V
      not: ಸಂಗ್ರಹಿಸಿ > ಸಂಗ್ರಹಿಸು / ಸಂಗ್ರಹಿಸುವುದು / ಸಂಗ್ರಹಿಸಿತು @linking-verb-form(ಸಂಗ್ರಹಿಸಿ)
    act-after-act.5:
      say: T2 ಒಮ್ಮೆ=once | V2 ಮೋಸಹೋಗಿರುವ=cheat-swindle:ಮೋಸಹೋಗು+PASSIVE+RELATIVE@relative-by-verb-form(ಮೋಸಹೋಗಿರುವ) | S ಟಾಮ್=tom | T ಈಗ=now | M ತೀರಾ=too>unusually ಅಗ್ಗದ=cheap ಕೊಡುಗೆಗಳ=offer-noun:ಕೊಡುಗೆ+PLURAL+GENITIVE ಬಗ್ಗೆ=about | C ಜಾಗರೂಕನಾಗಿದ್ದಾನೆ=wary+be .
      clauses: 2=in-S
      also: T2 V2 S M T C
    accompanying-circumstance.1:
      say: S ಲಿಯೋ=leo | P2 ಒಂದು=one ಕೈಯಲ್ಲಿ=hand+in | O2 ಟಿಕೆಟನ್ನು=ticket+ACCUSATIVE | V2 ಬಿಗಿಹಿಡಿದುಕೊಂಡು=clutch+CONVERB@accompanying-with(-ಕೊಂಡು) | P ಪ್ಲಾಟ್‌ಫಾರ್ಮಿನ=platform+GENITIVE ಉದ್ದಕ್ಕೂ=along | V ಓಡಿದನು=run+PAST .
      also: (S (P2 O2)-V2 P) V
      not: ಬಿಗಿಹಿಡಿದುಕೊಂಡು > ಬಿಗಿಹಿಡಿಯುವುದು / ಬಿಗಿಹಿಡಿ / ಬಿಗಿಹಿಡಿಯಿತು @accompanying-with(-ಕೊಂಡು)
    accompanying-circumstance.2:
      say: M2 ಚಳಿಯಿಂದ=cold-noun+because-of | V2 ಮರಗಟ್ಟಿದ=numb+RELATIVE | M ಬೆರಳುಗಳೊಂದಿಗೆ=finger+PLURAL+with@accompanying-with(-ಒಂದಿಗೆ) | S [ ನಾವು=we ] | O ಕೊನೆಯ=last ಬಸ್ಸಿಗಾಗಿ=bus+for | V ಕಾದೆವು=wait+PAST .
      clauses: 2=in-M
      also: (M2-V2-M S O) V
    accompanying-circumstance.3:
      say: S ಇಬ್ಬರು=two:ಇಬ್ಬರು ವಯಸ್ಸಾದ=elderly ಸ್ನೇಹಿತರು=friend+PLURAL | O2 [ ತಮ್ಮ=their:ತಮ್ಮ ] ಯೌವನದ=youth+GENITIVE ದಿನಗಳನ್ನು=day+PLURAL+ACCUSATIVE | V2 ಮೆಲುಕು_ಹಾಕುತ್ತಾ=reminisce+while@accompanying-with(-ಉತ್ತಾ) | P ತೋಟದಲ್ಲಿ=garden+in | V ಕುಳಿತಿದ್ದರು=sit+PAST .
      also:
        - (S O2-V2 P) V
        - ವಯಸ್ಸಾದ ಇಬ್ಬರು ಸ್ನೇಹಿತರು ತಮ್ಮ ಯೌವನದ ದಿನಗಳನ್ನು ಮೆಲುಕು ಹಾಕುತ್ತಾ ತೋಟದಲ್ಲಿ ಕುಳಿತಿದ್ದರು.
        - ವಯಸ್ಸಾದ ಇಬ್ಬರು ಸ್ನೇಹಿತರು ತೋಟದಲ್ಲಿ ತಮ್ಮ ಯೌವನದ ದಿನಗಳನ್ನು ಮೆಲುಕು ಹಾಕುತ್ತಾ ಕುಳಿತಿದ್ದರು.
      not: ಮೆಲುಕು_ಹಾಕುತ್ತಾ > ಮೆಲುಕು_ಹಾಕುವುದು / ಮೆಲುಕು_ಹಾಕು / ಮೆಲುಕು_ಹಾಕುತ್ತದೆ @accompanying-with(-ಉತ್ತಾ)
    accompanying-circumstance.4:
      say: P2 ಕಿಟಕಿಯ=window+GENITIVE ಹೊರಗೆ=outside-of | S2 ಕಾರುಗಳು=car+PLURAL | V2 ಹಾರ್ನ್_ಮಾಡುತ್ತಿರುವಾಗ=honk+while@accompanying-with(-ಉತ್ತಿರುವಾಗ) | E [ ನನಗೆ=i+DATIVE ] | O ಕೆಲಸದ=work-noun+GENITIVE ಮೇಲೆ=on | V ಗಮನ_ಕೊಡಲು=concentrate+INFINITIVE | Vb ಆಗುವುದಿಲ್ಲ=can:ಆಗು+not .
      also: ((P2 S2) V2 (E O V / O E V / O V E) / E (P2 S2) V2 O V) Vb
    accompanying-circumstance.5:
      say: S ಪ್ರಯಾಣಿಕರು=passenger+PLURAL | M2 ದೀರ್ಘ=long:ದೀರ್ಘ ವಿಳಂಬದ=delay+GENITIVE ಬಗ್ಗೆ=about | V2 ಗೊಣಗುತ್ತಾ=grumble+while@accompanying-with(-ಉತ್ತಾ) | P ಗಾಳಿಯಾಡದ=stuffy ರೈಲಿನಿಂದ=train+from | V ಇಳಿದರು=descend+PAST>leave .
      also: (S M2-V2 P) V
      not: ಗೊಣಗುತ್ತಾ > ಗೊಣಗುವುದು / ಗೊಣಗು / ಗೊಣಗುತ್ತದೆ @accompanying-with(-ಉತ್ತಾ)
    story.1:
      say: T2 ರಾತ್ರಿ=night | O2 ರೆಸ್ಟೋರೆಂಟ್=restaurant | V2 ಮುಚ್ಚಿದ=close+PAST+RELATIVE | E ಟಾಮ್‌ಗೆ=tom+DATIVE | P3 ಪೆಟ್ಟಿಗೆಗಳ=box+PLURAL+GENITIVE ನಡುವೆ=between>among | S3 ಏನೋ=something | V3 ಸರಸರ_ಸದ್ದುಮಾಡುವುದು=rustle+VERBAL_NOUN | V ಕೇಳಿಸಿತು=hear+PAST .
      clauses: 2=in-E 3=S
    story.2:
      say: S ಎದೆ=heart:ಎದೆ | V ಬಡಿದುಕೊಳ್ಳುತ್ತಿತ್ತು=pound-beat+IMPERFECT ; | P3 ಕೈಯಲ್ಲಿ=hand+in | O3 ಬಾಣಲೆ=frying-pan | V3 ಹಿಡಿದುಕೊಂಡು=hold+CONVERB | S2 ಅವನು=he | P2 ಸದ್ದಿನ=noise+GENITIVE ಕಡೆಗೆ=toward | V2 ಕಳ್ಳಹೆಜ್ಜೆ_ಹಾಕಿದನು=creep:ಕಳ್ಳಹೆಜ್ಜೆ_ಹಾಕು+PAST .
      clauses: 2=main 3=under-2
    story.3:
      say: M ಕಳ್ಳನ=thief+GENITIVE ಬದಲು=instead-of | E ಅವನಿಗೆ=he+DATIVE | O2 ಬ್ರೆಡ್=bread ತುಂಡನ್ನು=piece+ACCUSATIVE | V2 ಕಡಿಯುತ್ತಿದ್ದ=gnaw+RELATIVE | S ಬೀಡಾಡಿ=stray ಬೆಕ್ಕಿನ_ಮರಿ=kitten | V ಸಿಕ್ಕಿತು=find+PAST .
      clauses: 2=in-S
    story.4:
      say: O2 ಟಾಮ್‌ನ=tom+GENITIVE ಅತ್ಯುತ್ತಮ=good:ಉತ್ತಮ+SUPERLATIVE ಮೀನನ್ನು=fish+ACCUSATIVE | V2 ತಿಂದು=eat+CONVERB , | S ಆ=that ಪುಟ್ಟ=small:ಪುಟ್ಟ ಅತಿಥಿ=guest | P ಅವನ=his ಟೋಪಿಯಲ್ಲೇ=hat+in | V ನಿದ್ದೆಹೋಯಿತು=fall-asleep+PAST .
    story.5:
      say: S ಆ=that ಪುಟ್ಟ=tiny ಭೋಜನರಸಿಕ=gourmet ಮರಿ=kitten:ಮರಿ | T ಈಗ=now | Tb ಪ್ರತಿ=every ಸಂಜೆ=evening | P ಅಲ್ಲೇ=there | V ಊಟ_ಮಾಡುತ್ತದೆ=dine , | T2 ಒಮ್ಮೆಯೂ=once+even>never | O2 ಬಿಲ್=bill | V2 ಪಾವತಿಸಿಲ್ಲ=pay+not+PERFECT .
      clauses: 2=main
  questions:
    - ಸದ್ದು ಮಾಡುತ್ತಿದ್ದುದು ಏನು? | ಬೆಕ್ಕಿನ ಮರಿ. | ಕಳ್ಳ. | ಮುಳ್ಳುಹಂದಿ.
    - ಆ ಅತಿಥಿ ಎಲ್ಲಿ ನಿದ್ದೆಹೋಯಿತು? | ಟಾಮ್‌ನ ಟೋಪಿಯಲ್ಲಿ. | ಪೆಟ್ಟಿಗೆಯಲ್ಲಿ. | ಬಾಣಲೆಯಲ್ಲಿ.

reports:
  title: ವರದಿಗಳು
  patterns:
    naming-an-action:
      name: ಕ್ರಿಯೆಯನ್ನು ಒಂದು ವಿಷಯವಾಗಿ ಹೇಳುವುದು
      shape:
        - O+ಅ ತಪಾಸಣೆ … V
        - O V+ದ್ದು … V
      notes: action-as-noun-with(-ದ್ದು) owner-case(GENITIVE)
      forms:
        - ಕೆಡವು → ಕೆಡವುವುದು, ಕೆಡವಿದ್ದು
        - ಸೇತುವೆ → ಸೇತುವೆಯ ಜೀರ್ಣೋದ್ಧಾರ
    formal-links:
      name: ವಿಚಾರಗಳನ್ನು ಔಪಚಾರಿಕವಾಗಿ ಜೋಡಿಸುವುದು
      shape:
        - M+ಅ ಹಿನ್ನೆಲೆಯಲ್ಲಿ S V
        - M+ಅ ಪ್ರಕಾರ S V
        - M+ಗೆ ಸಂಬಂಧಿಸಿದಂತೆ S V
      notes: formal-link-with(ಹಿನ್ನೆಲೆಯಲ್ಲಿ) postposition-takes-case(ಪ್ರಕಾರ,GENITIVE) postposition-takes-case(ಸಂಬಂಧಿಸಿದಂತೆ,DATIVE)
  sentences:
    naming-an-action.1:
      say: M ಹಳೆಯ=old ಸೇತುವೆಯ=bridge+GENITIVE ಜೀರ್ಣೋದ್ಧಾರಕ್ಕೆ=restoration+DATIVE@action-as-noun-with(ಜೀರ್ಣೋದ್ಧಾರ) | S ಕನಿಷ್ಠ=at-least ಎರಡು=two ವರ್ಷ=year | V ಹಿಡಿಯುತ್ತದೆ=take-time .
      not: ಸೇತುವೆಯ > ಸೇತುವೆಯನ್ನು / ಸೇತುವೆಯಿಂದ / ಸೇತುವೆಗಿಂತ @owner-case(GENITIVE)
    naming-an-action.2:
      say: S ರಂಗಮಂದಿರವನ್ನು=theater+ACCUSATIVE ಕೆಡವಿದ್ದು=demolish+VERBAL_NOUN>demolition@action-as-noun-with(-ದ್ದು) | M ಸ್ಥಳೀಯ=local ನಿವಾಸಿಗಳಿಂದ=resident+PLURAL+from | O ದೂರುಗಳ=complaint+PLURAL+GENITIVE ಸುರಿಮಳೆಗೆ=rain:ಸುರಿಮಳೆ+DATIVE>wave | V ಕಾರಣವಾಯಿತು=lead-to+PAST>provoke .
      also: M O S V
      not: ಕೆಡವಿದ್ದು > ಕೆಡವಲು / ಕೆಡವು / ಕೆಡವುತ್ತಾ @action-as-noun-with(-ದ್ದು)
    naming-an-action.3:
      say: S ಸಲಕರಣೆಗಳ=equipment+GENITIVE ನಿಯಮಿತ=regular ತಪಾಸಣೆ=inspection@action-as-noun-with(ತಪಾಸಣೆ) | O ಅಪಘಾತದ=accident+GENITIVE ಸಂಭವವನ್ನು=likelihood+ACCUSATIVE | M ಗಣನೀಯವಾಗಿ=substantially | V ಕಡಿಮೆ_ಮಾಡುತ್ತದೆ=reduce .
      also:
        - (S M O / O S M) V
        - ನಿಯಮಿತ ಸಲಕರಣೆಗಳ ತಪಾಸಣೆ ಅಪಘಾತದ ಸಂಭವವನ್ನು ಗಣನೀಯವಾಗಿ ಕಡಿಮೆ ಮಾಡುತ್ತದೆ.
      not: ಸಲಕರಣೆಗಳ > ಸಲಕರಣೆಗಳನ್ನು / ಸಲಕರಣೆಗಳು / ಸಲಕರಣೆಗಳಿಗಿಂತ @owner-case(GENITIVE)
    naming-an-action.4:
      say: S ವಿಶ್ವವಿದ್ಯಾಲಯದ=university+GENITIVE ಜೊತೆಗಿನ=with ನಮ್ಮ=our ಸಹಯೋಗ=collaboration@action-as-noun-with(ಸಹಯೋಗ) | O [ ಒಂದು=INDEFINITE ] ಹೊಸ=new ಪ್ರಭೇದದ=species+GENITIVE ಪತ್ತೆಗೆ=discovery:ಪತ್ತೆ+to | V ಕಾರಣವಾಯಿತು=lead-to+PAST .
      also: O S V
    naming-an-action.5:
      say: M ಫೆರಿ=ferry ಸಂಚಾರದ=service-transport+GENITIVE ಸ್ಥಗಿತದಿಂದ=suspension+because-of@action-as-noun-with(ಸ್ಥಗಿತ) | S ಹಲವು=several ಹಳ್ಳಿಗಳು=village+PLURAL | Mb ಸಂಪೂರ್ಣವಾಗಿ=completely | V ಸಂಪರ್ಕ_ಕಳೆದುಕೊಂಡಿವೆ=isolated:ಸಂಪರ್ಕ_ಕಳೆದುಕೊಂಡ+PERFECT .
      also: S M Mb V
    formal-links.1:
      say: M ಕಟ್ಟಡಕ್ಕೆ=building+to>structural ಆಗಿರುವ=happen+PARTICIPLE ಹಾನಿಯ=damage+GENITIVE ಹಿನ್ನೆಲೆಯಲ್ಲಿ=in-view-of@formal-link-with(ಹಿನ್ನೆಲೆಯಲ್ಲಿ) | S ಗ್ರಂಥಾಲಯ=library | T ಅನಿರ್ದಿಷ್ಟ_ಕಾಲ=indefinitely | V ಮುಚ್ಚಿರುತ್ತದೆ=closed+remain .
      also: (S M T / M T S) V
      not: ಹಾನಿಯ > ಹಾನಿಯನ್ನು / ಹಾನಿಗೆ / ಹಾನಿಯಲ್ಲಿ @postposition-takes-case(ಹಿನ್ನೆಲೆಯಲ್ಲಿ,GENITIVE)
    formal-links.2:
      say: S2 ನೀವು=you:ನೀವು | T2 ಕಳೆದ=last-previous ವಾರ=week | V2 ಕಳುಹಿಸಿದ=send+PAST+RELATIVE | M ಬಿಲ್‌ಗೆ=invoice+DATIVE ಸಂಬಂಧಿಸಿದಂತೆ=with-regard-to@formal-link-with(ಸಂಬಂಧಿಸಿದಂತೆ) | S [ ನಾನು=i ] | V ಬರೆಯುತ್ತಿದ್ದೇನೆ=write+PROGRESSIVE .
      clauses: 2=in-M
      also: (S (S2 T2)-V2-M) V
      not: ಬಿಲ್‌ಗೆ > ಬಿಲ್ಲನ್ನು / ಬಿಲ್‌ನಿಂದ / ಬಿಲ್‌ನಲ್ಲಿ @postposition-takes-case(ಸಂಬಂಧಿಸಿದಂತೆ,DATIVE)
    formal-links.3:
      say: M ತಾಂತ್ರಿಕ=technical ದೋಷದ=malfunction:ದೋಷ+GENITIVE ಕಾರಣ=owing-to@formal-link-with(ಕಾರಣ) | S [ ನಾವು=we ] | O ನಿಮ್ಮ=your:ನಿಮ್ಮ ಅಪಾಯಿಂಟ್‌ಮೆಂಟನ್ನು=appointment+ACCUSATIVE | V ಮುಂದೂಡಬೇಕಾಯಿತು=postpone+must+PAST .
      also: (M S O) V
    formal-links.4:
      say: M ಹೊಸ=new ನಿಯಮಗಳ=rule+PLURAL+GENITIVE ಪ್ರಕಾರ=in-accordance-with@formal-link-with(ಪ್ರಕಾರ) | S ಎಲ್ಲಾ=all ಅರ್ಜಿದಾರರೂ=applicant+PLURAL | O ಒಂದೇ=same:ಒಂದೇ [ ರೀತಿಯ=way+GENITIVE ] ಮಾನದಂಡಗಳನ್ನು=criterion+PLURAL+ACCUSATIVE | V ಪೂರೈಸಬೇಕು=meet-satisfy+must .
      also:
        - S M O V
        - M O S V
      not: ನಿಯಮಗಳ > ನಿಯಮಗಳನ್ನು / ನಿಯಮಗಳಿಗೆ / ನಿಯಮಗಳಲ್ಲಿ @postposition-takes-case(ಪ್ರಕಾರ,GENITIVE)
    formal-links.5:
      say: M ವೆಚ್ಚದ=cost-noun+GENITIVE ದೃಷ್ಟಿಯಿಂದ=in-terms-of@formal-link-with(ದೃಷ್ಟಿಯಿಂದ) | S ಎರಡು=two ಆಯ್ಕೆಗಳ=option+PLURAL+GENITIVE ನಡುವಿನ=between ವ್ಯತ್ಯಾಸ=difference | C ನಗಣ್ಯ=negligible .
      also: S M C
    story.1:
      say: S2 ಕಾಡು=wild ಗಿಡಗಂಟಿಗಳ=vegetation:ಗಿಡಗಂಟಿ+GENITIVE ತೆರವು=removal | M2 ಊರಿನ=town+GENITIVE ಜೇನುನೊಣಗಳಿಗೆ=bee+PLURAL+to | C2 ಹಾನಿಕರ=detrimental | L2 ಎಂದು=that-clause | S ನೀನಾಳ=nina+GENITIVE ವರದಿ=report | V ತೋರಿಸಿತು=show+PAST .
      clauses: 2=O
    story.2:
      say: M ಈ=this ಫಲಿತಾಂಶಗಳ=result+PLURAL+GENITIVE ಹಿನ್ನೆಲೆಯಲ್ಲಿ=in-view-of , | S3 ಕಾಡುಹೂಗಳು=wildflower+PLURAL | V3 ಹುಲುಸಾಗಿ_ಬೆಳೆಯಬಲ್ಲ=flourish:ಹುಲುಸಾಗಿ_ಬೆಳೆ+can+RELATIVE | O2 ಹುಲ್ಲುಗಾವಲನ್ನು=meadow+ACCUSATIVE | V2 ನಿರ್ಮಿಸುವಂತೆ=create:ನಿರ್ಮಿಸು+so-that | V ಶಿಫಾರಸು_ಮಾಡುತ್ತೇನೆ=recommend+i .
      clauses: 2=O 3=in-O2
    story.3:
      say: M ಆರ್ಥಿಕ=financial ಮುಗ್ಗಟ್ಟಿನ=constraint:ಮುಗ್ಗಟ್ಟು+GENITIVE ಕಾರಣ=owing-to , | R2 ಅತಿ_ಹೆಚ್ಚು=most:ಅತಿ_ಹೆಚ್ಚು ಜೇನುನೊಣಗಳಿರುವ=bee+with ತೋಟಕ್ಕೆ=garden+for | O2 ಬಹುಮಾನ=prize | V2 ನೀಡುವುದಷ್ಟೇ=offer+VERBAL_NOUN+only | E ಪುರಸಭೆಗೆ=town:ಪುರಸಭೆ+DATIVE | V ಸಾಧ್ಯವಾಯಿತು=can+PAST .
      clauses: 2=S
    story.4:
      say: T ನಲವತ್ತು=forty ತೋಟಗಳ=garden+PLURAL+GENITIVE ಕ್ರಮಬದ್ಧ=methodical ತಪಾಸಣೆಯ=inspection+GENITIVE ನಂತರ=after | S ತೀರ್ಪುಗಾರರು=judge-contest+PLURAL | O ತಮ್ಮ=their:ತಮ್ಮ ನಿರ್ಧಾರವನ್ನು=decision+ACCUSATIVE | V ಘೋಷಿಸಿದರು=announce+PAST .
    story.5:
      say: S ವಿಜೇತ=winner | C ಒಮರ್=omar ; | S2 ಅವನು=he | T2 ಏಪ್ರಿಲ್‌ನಿಂದ=april+since | O3 ಹುಲ್ಲು=grass | V3 ಕತ್ತರಿಸಲು=cut+INFINITIVE | V2 ಮರೆತಿದ್ದನು=forget+PAST_PERFECT , | X2@particle-last(ಅಷ್ಟೇ) ಅಷ್ಟೇ=simply:ಅಷ್ಟೇ .
      clauses: 2=main 3=O2
  questions:
    - ಪುರಸಭೆ ಹುಲ್ಲುಗಾವಲನ್ನು ಏಕೆ ನಿರ್ಮಿಸಲಿಲ್ಲ? | ಹಣದ ಕೊರತೆ ಇತ್ತು. | ಜಾಗದ ಕೊರತೆ ಇತ್ತು. | ವರದಿಯ ಬಗ್ಗೆ ಸಂದೇಹ ಇತ್ತು.
    - ಒಮರ್ ಏಕೆ ಗೆದ್ದನು? | ಹುಲ್ಲು ಕತ್ತರಿಸಿರಲಿಲ್ಲ. | ಗುಲಾಬಿ ಗಿಡಗಳನ್ನು ನೆಟ್ಟಿದ್ದನು. | ಜೇನುನೊಣಗಳನ್ನು ಖರೀದಿಸಿದ್ದನು.

careful-claims:
  title: ತೂಕದ ಮಾತು
  patterns:
    tendencies-and-appearances:
      name: ಪ್ರವೃತ್ತಿ ಮತ್ತು ತೋರಿಕೆಯನ್ನು ವರ್ಣಿಸುವುದು
      shape:
        - S V+ಉವುದು ಹೆಚ್ಚು
        - S O V+ಉವಂತೆ ತೋರುತ್ತದೆ
      notes: tendency-with(-ಉವುದು_ಹೆಚ್ಚು) seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ)
    partial-denial:
      name: ವಿಚಾರದ ಒಂದು ಭಾಗವನ್ನು ಮಾತ್ರ ಅಲ್ಲಗಳೆಯುವುದು
      shape:
        - S V ಎಂದೇನಿಲ್ಲ
        - S C ಎಂದಲ್ಲ
      notes: partial-denial-with(ಎಂದೇನಿಲ್ಲ) partial-denial-with(ಎಂದಲ್ಲ)
      forms: ಎಂದು ಏನೂ ಇಲ್ಲ → ಎಂದೇನಿಲ್ಲ
  sentences:
    tendencies-and-appearances.1:
      say: S2 ಕುಳಿತೇ=sit+CONVERB>sedentary ಕೆಲಸ_ಮಾಡುವ=work+PARTICIPLE>job ಜನರು=people | M2 ಬೆನ್ನುನೋವು=back-body+pain ಮತ್ತು=and ಆಯಾಸದಿಂದ=fatigue+from | V2 ಬಳಲುವುದು=suffer+VERBAL_NOUN | C ಹೆಚ್ಚು=more>tend@tendency-with(-ಉವುದು_ಹೆಚ್ಚು) .
      clauses: 2=S
      not: ಬಳಲುವುದು > ಬಳಲು / ಬಳಲಲು / ಬಳಲುವ @tendency-with(-ಉವುದು_ಹೆಚ್ಚು)
    tendencies-and-appearances.2:
      say: S ಹೊಸ=new ಔಷಧಿ=medicine | O3 ಗಂಭೀರ=serious ಅಡ್ಡಪರಿಣಾಮಗಳನ್ನು=side-effect+PLURAL+ACCUSATIVE | V3 ಉಂಟುಮಾಡದೆ=cause+without | O2 ನೋವನ್ನು=pain+ACCUSATIVE | V2 ಶಮನಗೊಳಿಸುವಂತೆ=alleviate+as-if | V ತೋರುತ್ತದೆ=seem@seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ) .
      clauses: 2=C 3=under-2
      also: (O3 V3 S O2 / S O2 O3 V3) V2 V
      not: ಶಮನಗೊಳಿಸುವಂತೆ > ಶಮನಗೊಳಿಸಲು / ಶಮನಗೊಳಿಸುವ / ಶಮನಗೊಳಿಸು @seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ)
    tendencies-and-appearances.3:
      say: M3 ಬೇಗನೆ=quickly | V3 ನಿರ್ಧರಿಸಬೇಕಾದಾಗ=decide+must+when-link | S2 ನಾನು=i | O2 [ ನನ್ನ=my ] ಅಂತಃಪ್ರಜ್ಞೆಯನ್ನು=intuition+ACCUSATIVE | V2 ನಂಬುವುದು=trust+VERBAL_NOUN | C ಹೆಚ್ಚು=more>tend@tendency-with(-ಉವುದು_ಹೆಚ್ಚು) .
      clauses: 2=S 3=under-2
      also: (S2 M3 V3 O2 / M3 V3 O2 S2) V2 C
    tendencies-and-appearances.4:
      say: S ಈ=this ವರ್ಣಚಿತ್ರ=painting | P3 ಹೊಲಗಳಿಂದ=field+PLURAL+from | V3 ಹಿಂತಿರುಗುತ್ತಿರುವ=return+RELATIVE | O2 ರೈತ=peasant ಕುಟುಂಬವನ್ನು=family+ACCUSATIVE | V2 ಚಿತ್ರಿಸುವಂತೆ=portray+as-if | V ತೋರುತ್ತದೆ=seem@seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ) .
      clauses: 2=C 3=in-O2
      also: P3 V3 O2 S V2 V
    tendencies-and-appearances.5:
      say: S2 ಪಾಠಗಳು=lesson+PLURAL | C2 ದೀರ್ಘವೂ=long:ದೀರ್ಘ+and | C2b ನೀರಸವೂ=tedious+and>monotonous | V2 ಆಗಿದ್ದಾಗ=be:ಆಗಿರು+when-link | S3 ವಿದ್ಯಾರ್ಥಿಗಳು=student+PLURAL | V3 ಹಗಲುಗನಸು_ಕಾಣುವ=daydream+RELATIVE | S ಸಾಧ್ಯತೆ=possibility>likely@tendency-with(ಸಾಧ್ಯತೆ_ಹೆಚ್ಚು) | C ಹೆಚ್ಚು=more .
      clauses: 3=in-S
      also: (S3 S2-(C2 C2b)-V2) V3 S C
      not: ಹಗಲುಗನಸು_ಕಾಣುವ > ಹಗಲುಗನಸು_ಕಾಣು / ಹಗಲುಗನಸು_ಕಾಣುತ್ತಾ / ಹಗಲುಗನಸು_ಕಂಡು @verb-form-before(ಸಾಧ್ಯತೆ,PARTICIPLE)
    partial-denial.1:
      say: S2 ದುಬಾರಿ=expensive ಸಾಮಗ್ರಿಗಳು=material+PLURAL | M2 ಅಗ್ಗದವುಗಳಿಗಿಂತ=cheap+than | M2b [ ಹೆಚ್ಚು=more ] | V2 ಬಾಳಿಕೆ_ಬರುತ್ತವೆ=durable+be | V ಎಂದೇನಿಲ್ಲ=that-clause+not>necessarily+not@partial-denial-with(ಎಂದೇನಿಲ್ಲ) .
      clauses: 2=S
      also: M2 S2 M2b V2 V
      not: ಎಂದೇನಿಲ್ಲ > ಏನಿಲ್ಲ / ಇಲ್ಲ / ಬೇಡ @partial-denial-with(ಎಂದೇನಿಲ್ಲ)
    partial-denial.2:
      say: S2 ನಾನು=i | C2 ಸಿನಿಕಳು=cynical+FEMININE | V ಎಂದಲ್ಲ=that-clause+be+not@partial-denial-with(ಎಂದಲ್ಲ) ; | E3 [ ನನಗೆ=i+DATIVE ] | S3 ನಂಬಲರ್ಹ=credible ಸಾಕ್ಷ್ಯ=evidence | V3 ಬೇಕು=need , | X3@particle-last(ಅಷ್ಟೇ) ಅಷ್ಟೇ=simply:ಅಷ್ಟೇ .
      clauses: 2=S 3=main
      also:
        - S2 C2 V ; S3 E3 V3 , X3
        - S2 C2 V ; E3 S3 X3 V3
    partial-denial.3:
      say: S3 [ ಒಂದು=INDEFINITE ] ಕಂಪನಿ=company | M3 ಕಾನೂನಿನ_ಪ್ರಕಾರ=legally | V3 ಮಾಡಬಹುದಾದ=do+can+RELATIVE | S2 ಎಲ್ಲವೂ=everything | C2 ನೈತಿಕ=ethical | V ಎಂದೇನಿಲ್ಲ=that-clause+not>necessarily+not@partial-denial-with(ಎಂದೇನಿಲ್ಲ) .
      clauses: 2=S 3=in-S2
      also: M3 S3 V3 S2 C2 V
      not: ಮಾಡಬಹುದಾದ > ಮಾಡಬಹುದು / ಮಾಡಲು / ಮಾಡುತ್ತದೆ @relative-by-verb-form(ಮಾಡಬಹುದಾದ)
    partial-denial.4:
      say: M2 ಅನನುಕೂಲಗಳಿಗಿಂತ=drawback+PLURAL+than | S2 ಅನುಕೂಲಗಳೇ=advantage+PLURAL+EMPHASIS | C2 ಹೆಚ್ಚು=more>outweigh | L2 ಎಂದು=that-clause | E [ ನಮಗೆ=we+DATIVE ] | M ಪೂರ್ತಿ=entirely@partial-denial-with(ಪೂರ್ತಿ_…_ಇಲ್ಲ) | V ಮನವರಿಕೆಯಾಗಿಲ್ಲ=convinced+be+not .
      clauses: 2=S
      also: (E (M2 S2)-C2-L2) M V
    partial-denial.5:
      say: S2 ಅತ್ಯಂತ=most ತಿಳಿವಳಿಕೆಯುಳ್ಳ=knowledgeable ತಜ್ಞರು=expert+PLURAL | T2 ಯಾವಾಗಲೂ=always | C2 ಅತ್ಯುತ್ತಮ=good:ಉತ್ತಮ+SUPERLATIVE ಶಿಕ್ಷಕರು=teacher+PLURAL | V2 [ ಆಗಿರುತ್ತಾರೆ=be:ಆಗಿರು ] | V ಎಂದೇನಿಲ್ಲ=that-clause+not>necessarily+not@partial-denial-with(ಎಂದೇನಿಲ್ಲ) .
      clauses: 2=S
      also: T2 S2 C2 V2 V
      not: ಎಂದೇನಿಲ್ಲ > ಏನಿಲ್ಲ / ಇಲ್ಲ / ಬೇಡ @partial-denial-with(ಎಂದೇನಿಲ್ಲ)
    story.1:
      say: V2 ಆತಂಕಗೊಂಡಿದ್ದ=apprehensive+RELATIVE | S ಲಿಯೋ=leo | M ತನ್ನ=his:ತನ್ನ ಕಾದಂಬರಿಯ=novel+GENITIVE ಮೊದಲ=first ಅಧ್ಯಾಯದ=chapter+GENITIVE ಬಗ್ಗೆ=about | O ಸಾರಾಳ=sara+GENITIVE ಮುಚ್ಚುಮರೆಯಿಲ್ಲದ=candid ಅಭಿಪ್ರಾಯವನ್ನು=opinion+ACCUSATIVE | V ಕೇಳಿದನು=ask-for+PAST>ask-request .
      clauses: 2=in-S
    story.2:
      say: S2 ಅಧ್ಯಾಯ=chapter | C2 ಕೆಟ್ಟದಾಗಿದೆ=bad+be | V ಎಂದಲ್ಲ=that-clause+be+not , | L3 ಆದರೆ=but | S4 ನಿನ್ನ=your ನಾಯಕಿ=heroine | M4 ವಿಪರೀತ=terribly ಕೊಂಕಾಗಿ=sarcastic | V4 ಮಾತನಾಡುವುದು=speak+VERBAL_NOUN | C3 ಹೆಚ್ಚು=more>tend .
      clauses: 2=S 3=main 4=S3
    story.3:
      say: S2 ಅದು=that:ಅದು | C2 ದೋಷ=flaw | V ಎಂದೇನಿಲ್ಲ=that-clause+not>necessarily+not , | L3 ಏಕೆಂದರೆ=because | S3 ಅವಳು=she | T3 ಪ್ರತಿ=every ದಿನ=day | O3 ಜೀವಗಳನ್ನೂ=life:ಜೀವ+PLURAL+also | V3 ಕಾಪಾಡುತ್ತಾಳೆ=save .
      clauses: 2=S
    story.4:
      say: O2 ಓದುವುದನ್ನು=read+VERBAL_NOUN | V2 ಮುಂದುವರಿಸಿದಾಗ=continue+when-link , | E3 ನಾಯಕಿಗೆ=heroine+DATIVE | S3 ಗಿಟಾರ್=guitar ನುಡಿಸುವ=play-music+PARTICIPLE ಮರೆಗುಳಿ=forgetful ಗಂಡ=husband | V3 ಇದ್ದಾನೆ=be>have | L3 ಎಂದು=that-clause | E ಸಾರಾಗೆ=sara+DATIVE | V ಗೊತ್ತಾಯಿತು=know:ಗೊತ್ತಾಗು+PAST>discover .
      clauses: 3=S
    story.5:
      say: X ಯೋಚಿಸಿ_ನೋಡಿದರೆ=on-reflection , | S ಅವಳು=she | C ಅಪಾರ=immense ತಾಳ್ಮೆಯುಳ್ಳ=patience+with , ತುಂಬಾ=very ಸೂಕ್ಷ್ಮಗ್ರಾಹಿ=perceptive ಮಹಿಳೆಯಂತೆ=woman+like-similar | V ತೋರುತ್ತಾಳೆ=seem .
  questions:
    - ಸಾರಾ ಮೊದಲು ಯಾವುದನ್ನು ಟೀಕಿಸುತ್ತಾಳೆ? | ನಾಯಕಿಯ ಕೊಂಕು ಮಾತನ್ನು. | ಕಥೆಯ ನಿಧಾನಗತಿಯನ್ನು. | ದೀರ್ಘ ವರ್ಣನೆಗಳನ್ನು.
    - ಸಾರಾ ಏಕೆ ಮನಸ್ಸು ಬದಲಿಸುತ್ತಾಳೆ? | ನಾಯಕಿ ತಾನೇ ಎಂದು ಗೊತ್ತಾಗುತ್ತದೆ. | ಲಿಯೋ ಅಧ್ಯಾಯವನ್ನು ಮತ್ತೆ ಬರೆಯುತ್ತಾನೆ. | ಒಮರ್ ಪುಸ್ತಕವನ್ನು ಹೊಗಳುತ್ತಾನೆ.

negotiating:
  title: ಸಂಧಾನ
  patterns:
    setting-terms:
      name: ಒಪ್ಪಂದದ ಷರತ್ತುಗಳನ್ನು ಹಾಕುವುದು
      shape:
        - S O V+ಬೇಕು ಎಂಬ ಷರತ್ತಿನ ಮೇಲೆ S V
        - S O V+ಉವ ಪಕ್ಷದಲ್ಲಿ S V
      notes: provided-with(ಎಂಬ_ಷರತ್ತಿನ_ಮೇಲೆ) provided-with(ಪಕ್ಷದಲ್ಲಿ)
    taking-precautions:
      name: ತೊಂದರೆಯ ವಿರುದ್ಧ ಮುನ್ನೆಚ್ಚರಿಕೆ ವಹಿಸುವುದು
      shape:
        - S V+ಅರೆ ಇರಲಿ ಎಂದು O V
        - S O V+ಬೇಕು ; ಇಲ್ಲದಿದ್ದರೆ … V
      notes: in-case-with(-ಅರೆ_ಇರಲಿ_ಎಂದು) otherwise-with(ಇಲ್ಲದಿದ್ದರೆ)
  sentences:
    setting-terms.1:
      say: S2 ನೀವು=you:ನೀವು | O2 ಕೊಳಾಯಿ_ವ್ಯವಸ್ಥೆಯನ್ನು=plumbing+ACCUSATIVE | V2 ರಿಪೇರಿ_ಮಾಡಬೇಕು=repair+must | L2@linker-last ಎಂಬ=that-clause:ಎಂಬ ಷರತ್ತಿನ_ಮೇಲೆ=on-condition-that@provided-with(ಎಂಬ_ಷರತ್ತಿನ_ಮೇಲೆ) | S [ ನಾವು=we ] | O ಒಪ್ಪಂದಕ್ಕೆ=contract+DATIVE | V ಸಹಿ_ಹಾಕುತ್ತೇವೆ=sign .
      also: ((S2 O2)-V2-L2 S O) V
      not: ಎಂಬ > ಎಂದರೆ / ಅದು / ಎಂಬುದು @fixed-pair(ಎಂಬ,ಷರತ್ತಿನ_ಮೇಲೆ)
    setting-terms.2:
      say: S2 [ ನೀನು=you ] | R2 ಮ್ಯಾನೇಜರಿಗೆ=manager+to | T2 ಮುಂಚಿತವಾಗಿ=beforehand | V2 ಹೇಳುವುದಾದರೆ=tell+if>tell+provided-that@provided-with(-ಉವುದಾದರೆ) | S [ ನಾನು=i ] | M ನಿನ್ನ=you+GENITIVE ಜೊತೆ=with | O ಪಾಳಿ=shift | V ಅದಲುಬದಲು_ಮಾಡಿಕೊಳ್ಳುತ್ತೇನೆ=swap .
      also:
        - (S2 R2 T2) V2 (S M O) V
        - S (S2 R2 T2) V2 (M O) V
    setting-terms.3:
      say: O2 ಸುರಕ್ಷತಾ=safety ನಿಯಮಗಳನ್ನು=rule+PLURAL+ACCUSATIVE | V2 ಪಾಲಿಸುವ=comply+PARTICIPLE | L2 ಷರತ್ತಿನ_ಮೇಲೆ=on-condition-that@provided-with(ಷರತ್ತಿನ_ಮೇಲೆ) | S ಸಂದರ್ಶಕರು=visitor+PLURAL | O ಪ್ರಯೋಗಾಲಯವನ್ನು=laboratory+ACCUSATIVE | V ಪ್ರವೇಶಿಸಬಹುದು=enter+may-allowed .
      also: (O2-V2-L2 S O) V
      not: ಪಾಲಿಸುವ > ಪಾಲಿಸು / ಪಾಲಿಸುತ್ತಾರೆ / ಪಾಲಿಸುವುದನ್ನು @verb-form-before(ಷರತ್ತಿನ_ಮೇಲೆ,PARTICIPLE)
    setting-terms.4:
      say: S2 [ ಅದು=it ] | C2 ಗ್ರಂಥಾಲಯ=library | V2 ಆಗಬೇಕು=become+must | L2@linker-last ಎಂಬ=that-clause:ಎಂಬ ಷರತ್ತಿನ_ಮೇಲೆ=on-condition-that@provided-with(ಎಂಬ_ಷರತ್ತಿನ_ಮೇಲೆ) | S [ ಅವಳು=she ] | O [ ತನ್ನ=her:ತನ್ನ ] ಮನೆಯನ್ನು=house+ACCUSATIVE | R ಊರಿಗೆ=town+to | V ಉಯಿಲು_ಬರೆದುಕೊಟ್ಟಳು=bequeath+PAST .
      also: (S2-C2-V2-L2 S O R) V
    setting-terms.5:
      say: S2 [ ಒಬ್ಬ=INDEFINITE ] ಅನುಭವಿ=experienced ಎಂಜಿನಿಯರ್=engineer | V2 ಮೇಲ್ವಿಚಾರಣೆ_ಮಾಡುವ=oversee+PARTICIPLE | L2 ಪಕ್ಷದಲ್ಲಿ=provided-that@provided-with(ಪಕ್ಷದಲ್ಲಿ) | S ಬ್ಯಾಂಕ್=bank | R ಯೋಜನೆಗೆ=project+for | V ಹಣ_ಒದಗಿಸುತ್ತದೆ=finance-verb .
      also: (S2-V2-L2 S R) V
      not: ಮೇಲ್ವಿಚಾರಣೆ_ಮಾಡುವ > ಮೇಲ್ವಿಚಾರಣೆ_ಮಾಡಲು / ಮೇಲ್ವಿಚಾರಣೆ_ಮಾಡುತ್ತಾರೆ / ಮೇಲ್ವಿಚಾರಣೆ_ಮಾಡು @verb-form-before(ಪಕ್ಷದಲ್ಲಿ,PARTICIPLE)
    taking-precautions.1:
      say: S2 ಗುತ್ತಿಗೆದಾರರು=contractor | V2 ಮನಸ್ಸು_ಬದಲಿಸಿದರೆ=change-mind+if | L2 ಇರಲಿ_ಎಂದು=in-case:ಇರಲಿ_ಎಂದು@in-case-with(-ಅರೆ_ಇರಲಿ_ಎಂದು) | O ಒಪ್ಪಂದದ=agreement+GENITIVE [ ಒಂದು=INDEFINITE ] ಪ್ರತಿಯನ್ನು=copy+ACCUSATIVE | V ಇಟ್ಟುಕೊಳ್ಳಿ=keep+IMPERATIVE .
      also:
        - O V , S2 V2 L2 / O S2 V2 L2 V
        - ಗುತ್ತಿಗೆದಾರರು ಮನಸ್ಸು ಬದಲಿಸಿದರೆ ಇರಲಿ ಎಂದು ಒಂದು ಒಪ್ಪಂದದ ಪ್ರತಿಯನ್ನು ಇಟ್ಟುಕೊಳ್ಳಿ.
      not: ಮನಸ್ಸು_ಬದಲಿಸಿದರೆ > ಮನಸ್ಸು_ಬದಲಿಸು / ಮನಸ್ಸು_ಬದಲಿಸುವ / ಮನಸ್ಸು_ಬದಲಿಸಿತು @in-case-with(-ಅರೆ_ಇರಲಿ_ಎಂದು)
    taking-precautions.2:
      say: S [ ನಾವು=we ] | T ಇಂದೇ=today+EMPHASIS | O ಬುಕಿಂಗನ್ನು=booking+ACCUSATIVE | V ಖಚಿತಪಡಿಸಬೇಕು=confirm+must ; | L2 ಇಲ್ಲದಿದ್ದರೆ=otherwise@otherwise-with(ಇಲ್ಲದಿದ್ದರೆ) | O2 [ ನಮ್ಮ=our ] ಮುಂಗಡವನ್ನು=deposit+ACCUSATIVE | V2 ಕಳೆದುಕೊಳ್ಳುತ್ತೇವೆ=forfeit+we .
      clauses: 2=main
      also: (S T O) V ; L2 O2 V2 / (T O) V ; L2 S O2 V2
      not: ಇಲ್ಲದಿದ್ದರೆ > ಇಲ್ಲದ / ಇರಲು / ಇಲ್ಲದಂತೆ @otherwise-with(ಇಲ್ಲದಿದ್ದರೆ)
    taking-precautions.3:
      say: S2 ಗ್ರಾಹಕರು=client+PLURAL | O2 ಬಣ್ಣಗಳನ್ನು=color+PLURAL+ACCUSATIVE | V2 ಹೋಲಿಸಲು=compare+INFINITIVE | V2b ಬಯಸಿದರೆ=want:ಬಯಸು+if | L2 ಇರಲಿ_ಎಂದು=in-case:ಇರಲಿ_ಎಂದು@in-case-with(-ಅರೆ_ಇರಲಿ_ಎಂದು) | S [ ನಾನು=i ] | O ಕೆಲವು=a-few ಮಾದರಿಗಳನ್ನು=sample+PLURAL+ACCUSATIVE | V ತಂದಿದ್ದೇನೆ=bring+PERFECT .
      also: ((S2 O2)-V2-V2b-L2 S O) V
    taking-precautions.4:
      say: P ಈ=this ಮಾರುಕಟ್ಟೆಯಲ್ಲಿ=market+at | S [ ನೀನು=you ] | V ಚೌಕಾಸಿ_ಮಾಡಬೇಕು=haggle+must ; | L2 ಇಲ್ಲದಿದ್ದರೆ=otherwise@otherwise-with(ಇಲ್ಲದಿದ್ದರೆ) | O2 ದುಪ್ಪಟ್ಟು=twice:ದುಪ್ಪಟ್ಟು [ ಹಣ=money ] | V2 ಕೊಡಬೇಕಾಗುತ್ತದೆ=give+must>pay .
      clauses: 2=main
      also: S P V ; L2 O2 V2 / P V ; L2 S O2 V2
    taking-precautions.5:
      say: X [ ದಯವಿಟ್ಟು=please ] | O [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ಅವಶ್ಯಕತೆಗಳನ್ನು=requirement+PLURAL+ACCUSATIVE | M ಸ್ಪಷ್ಟವಾಗಿ=clearly | V ತಿಳಿಸಿ=tell:ತಿಳಿಸು+IMPERATIVE>formulate ; | L2 ಇಲ್ಲದಿದ್ದರೆ=otherwise@otherwise-with(ಇಲ್ಲದಿದ್ದರೆ) | T2 ಆರಂಭದಿಂದಲೇ=outset+from | S2 ತಪ್ಪು_ತಿಳಿವಳಿಕೆಗಳು=misunderstanding+PLURAL | V2 ಉಂಟಾಗುತ್ತವೆ=arise:ಉಂಟಾಗು>exist .
      clauses: 2=main
      also: (X O M) V ; L2 (T2 S2) V2
      not: ಇಲ್ಲದಿದ್ದರೆ > ಇರಲು / ಇಲ್ಲದಂತೆ / ಇಲ್ಲದ್ದನ್ನು @otherwise-with(ಇಲ್ಲದಿದ್ದರೆ)
    story.1:
      say: S ಮಿಯಾ=mia | O ಸಿಲ್ವಾ_ಅವರ=mr-silva+GENITIVE ಖಾಲಿ=empty ಕಾರ್ಯಾಗಾರವನ್ನು=workshop+ACCUSATIVE | V ಬಾಡಿಗೆಗೆ_ಪಡೆಯಲು=rent-verb+INFINITIVE | Vb ಬಯಸಿದ್ದಳು=want:ಬಯಸು+PAST , | L2 ಆದರೆ=but | S3 ಬಾಡಿಗೆ=rent-noun>price | V3 ಕೈಗೆಟುಕುವುದಿಲ್ಲವೇನೋ=prohibitive+perhaps | L3 ಎಂದು=that-clause | V2 ಹೆದರಿದಳು=fear-verb+PAST .
      clauses: 2=main 3=O2
    story.2:
      say: M2 ಅವರ=he:ಅವರು+GENITIVE ಜೊತೆ=with | V2 ಚೌಕಾಸಿ_ಮಾಡಬೇಕಾದರೆ=haggle+must+if | L2 ಇರಲಿ_ಎಂದು=in-case:ಇರಲಿ_ಎಂದು | S ಅವಳು=she | O ಒಂದು=INDEFINITE ವಿಸ್ತೃತ=elaborate ಭಾಷಣವನ್ನೇ=speech+EMPHASIS | V ತಯಾರಿಸಿದಳು=prepare+PAST .
    story.3:
      say: T2 ಪ್ರತಿ=every ಭಾನುವಾರ=sunday | M2 ನನ್ನ=i+GENITIVE ಜೊತೆ=with | O2 ಚಹಾ=tea | V2 ಕುಡಿಯಬೇಕು=drink+must | L2@linker-last ಎಂಬ=that-clause:ಎಂಬ ಷರತ್ತಿನ_ಮೇಲೆ=on-condition-that | S ನೀವು=you:ನೀವು | O ಅದನ್ನು=it+ACCUSATIVE | M ಉಚಿತವಾಗಿ=for-free | V ಬಳಸಬಹುದು=use+may-allowed .
    story.4:
      say: S ನೀವು=you:ನೀವು | R@receiver-before-verb ನನಗೆ=i+DATIVE | O@object-before-verb ಕೇಕ್=cake | V ತರಲು=bring+INFINITIVE | Vb ಬಿಡಬೇಕು=let+must ; | L2 ಇಲ್ಲದಿದ್ದರೆ=otherwise | O2 ನಿಮ್ಮ=your:ನಿಮ್ಮ ಪ್ರಸ್ತಾಪವನ್ನು=offer-noun+ACCUSATIVE | S2 ನಾನು=i | V2 ಒಪ್ಪಿಕೊಳ್ಳಲಾರೆ=accept+can+not .
      clauses: 2=main
    story.5:
      say: S ಅವರ=their ಭಾನುವಾರದ=sunday+GENITIVE ಚಹಾ=tea , | S2 ಮಿಯಾ=mia | T2 ಎಂದೂ=never | V2 ತಡವಾಗಿ=late-adv>late ಹೋಗದ=go+not+RELATIVE | C ಏಕೈಕ=only-adj ಭೇಟಿ=visit-noun>appointment | V ಆಯಿತು=become+PAST .
      clauses: 2=in-C
  questions:
    - ಸಿಲ್ವಾ ಅವರಿಗೆ ಪ್ರತಿಯಾಗಿ ಏನು ಬೇಕು? | ಭಾನುವಾರಗಳಂದು ಒಡನಾಟ. | ತೋಟದಲ್ಲಿ ಸಹಾಯ. | ಸ್ವಲ್ಪ ಬಾಡಿಗೆ.
    - ಮಿಯಾ ಯಾವುದಕ್ಕೆ ಪಟ್ಟು ಹಿಡಿಯುತ್ತಾಳೆ? | ಕೇಕ್ ತರುವುದಕ್ಕೆ. | ಗೋಡೆಗಳಿಗೆ ಬಣ್ಣ ಬಳಿಯುವುದಕ್ಕೆ. | ಒಪ್ಪಂದಕ್ಕೆ ಸಹಿ ಹಾಕುವುದಕ್ಕೆ.

drama:
  title: ನಾಟಕೀಯ ಕ್ಷಣಗಳು
  patterns:
    instant-succession:
      name: ಒಂದರ ಬೆನ್ನಲ್ಲೇ ಇನ್ನೊಂದು ಘಟನೆ
      shape:
        - S V+ಉತ್ತಿದ್ದಂತೆಯೇ S V
        - S V+ಉವಷ್ಟರಲ್ಲೇ S V
      notes: as-soon-as-with(-ಉತ್ತಿದ್ದಂತೆಯೇ) as-soon-as-with(-ಉವಷ್ಟರಲ್ಲೇ)
      forms:
        - ಹತ್ತು → ಹತ್ತುತ್ತಿದ್ದಂತೆಯೇ
        - ತೆರೆ → ತೆರೆಯುವಷ್ಟರಲ್ಲೇ
    not-until-then:
      name: ಎಷ್ಟು ತಡವಾಗಿ ನಡೆಯಿತು ಎಂದು ಒತ್ತಿ ಹೇಳುವುದು
      shape:
        - V+ದ ಮೇಲಷ್ಟೇ … V
        - V+ದಾಗ ಮಾತ್ರ … V
      notes: only-after-with(ಮೇಲಷ್ಟೇ) only-after-with(-ಆಗ_ಮಾತ್ರ)
      forms:
        - ಮೇಲೆ → ಮೇಲಷ್ಟೇ
        - ನಂತರ → ನಂತರವೇ
  sentences:
    instant-succession.1:
      say: S2 [ ನಾವು=we ] | O2 ಕಿರುದೋಣಿಯನ್ನು=canoe+ACCUSATIVE | V2 ಹತ್ತುತ್ತಿದ್ದಂತೆಯೇ=climb+no-sooner@as-soon-as-with(-ಉತ್ತಿದ್ದಂತೆಯೇ) | S [ ಅದು=it ] | V ಮುಳುಗಲು=sink-verb+INFINITIVE | Vb ಆರಂಭಿಸಿತು=begin+PAST .
      also: O2 S2 V2 S V Vb
      not: ಹತ್ತುತ್ತಿದ್ದಂತೆಯೇ > ಹತ್ತುತ್ತಿದ್ದ / ಹತ್ತುವುದನ್ನೇ / ಹತ್ತಿದೆವಂತೆಯೇ @as-soon-as-with(-ಉತ್ತಿದ್ದಂತೆಯೇ)
    instant-succession.2:
      say: S2 ಬಿರುಗಾಳಿ=storm | P2 ಊರನ್ನು=town+ACCUSATIVE | V2 ತಲುಪುತ್ತಿದ್ದಂತೆಯೇ=reach+no-sooner@as-soon-as-with(-ಉತ್ತಿದ್ದಂತೆಯೇ) | S ದೀಪಗಳು=light-lamp+PLURAL | V ಮಿಣುಗಲು=flicker+INFINITIVE | Vb ಆರಂಭಿಸಿದವು=begin+PAST .
      also: P2 S2 V2 S V Vb
    instant-succession.3:
      say: S2 [ ನಾನು=i ] | O2 ಗೇಟು=gate | V2 ತೆರೆಯುವಷ್ಟರಲ್ಲೇ=open+no-sooner@as-soon-as-with(-ಉವಷ್ಟರಲ್ಲೇ) | S [ ಒಂದು=INDEFINITE ] ಉಗ್ರ=ferocious ಹೆಬ್ಬಾತು=goose | O ನನ್ನ=i+GENITIVE ಮೇಲೆ=on | V ದಾಳಿ_ಮಾಡಿತು=attack+PAST .
      also: (S2-O2-V2 S O) V
      not: ತೆರೆಯುವಷ್ಟರಲ್ಲೇ > ತೆರೆಯುವಷ್ಟು / ತೆರೆಯುವುದನ್ನೇ / ತೆರೆಯಲಷ್ಟರಲ್ಲೇ @as-soon-as-with(-ಉವಷ್ಟರಲ್ಲೇ)
    instant-succession.4:
      say: S2 ಅವರು=they | O2 ಷೇರುಗಳನ್ನು=share-stock+PLURAL+ACCUSATIVE | V2 ಖರೀದಿಸಿದ್ದೇ=buy+PAST+VERBAL_NOUN | L2 ತಡ=late>no-sooner@as-soon-as-with(-ದ್ದೇ_ತಡ) , | S ಬೆಲೆ=price | V ಕುಸಿಯಿತು=plummet+PAST .
      also: O2 S2 V2 L2 , S V
      not: ಖರೀದಿಸಿದ್ದೇ > ಖರೀದಿಸುವ / ಖರೀದಿಸು / ಖರೀದಿಸುತ್ತಾ @fixed-pair(-ದ್ದೇ,ತಡ)
    instant-succession.5:
      say: S2 ಟಾಮ್=tom | O2 ಮೀನನ್ನು=fish+ACCUSATIVE | P2 ಮೇಜಿನ=table+GENITIVE ಮೇಲೆ=on | V2 ಇಡುವಷ್ಟರಲ್ಲೇ=put+no-sooner@as-soon-as-with(-ಉವಷ್ಟರಲ್ಲೇ) | S ಬೆಕ್ಕು=cat | P [ ಅದರ=it+GENITIVE ಮೇಲೆ=on ] | V ಎರಗಿತು=pounce+PAST .
      also: (S2 O2 P2) V2 (S P) V
    not-until-then.1:
      say: V2 ಹಣ=money>pay ಕೊಟ್ಟ=give+PAST+PARTICIPLE>pay | L2 ಮೇಲಷ್ಟೇ=after+only@only-after-with(ಮೇಲಷ್ಟೇ) | S3 ನಾನು=i | C3 ಎಷ್ಟು=how-much>how ಮುಗ್ಧನಾಗಿದ್ದೆ=naive+be+PAST | L3 ಎಂದು=QUOTATIVE | E [ ನನಗೆ=i+DATIVE ] | V ಅರಿವಾಯಿತು=realize+PAST .
      clauses: 3=S
      also: (V2-L2 S3-C3-L3 E) V / S3 V2 L2 (C3-L3 E) V
      not: ಕೊಟ್ಟ > ಕೊಡುವ / ಕೊಡಲು / ಕೊಟ್ಟೆ @fixed-pair(-ದ,ಮೇಲಷ್ಟೇ)
    not-until-then.2:
      say: S2 ಮಂಜು=fog | V2 ಸರಿದ=clear-disperse+PAST+PARTICIPLE | L2 ಮೇಲಷ್ಟೇ=after+only@only-after-with(ಮೇಲಷ್ಟೇ) | E [ ನಮಗೆ=we+DATIVE ] | S ಕೋಟೆಯ=castle+GENITIVE ಛಾಯಾಕೃತಿ=silhouette | V ಕಾಣಿಸಿತು=see:ಕಾಣಿಸು+PAST .
      also: (S2-V2-L2 E S) V
      not: ಸರಿದ > ಸರಿಯುವ / ಸರಿಯಲು / ಸರಿಯಿತು @fixed-pair(-ದ,ಮೇಲಷ್ಟೇ)
    not-until-then.3:
      say: T ದೀರ್ಘ=long:ದೀರ್ಘ ತನಿಖೆಯ=investigation+GENITIVE ನಂತರವೇ=after+only@only-after-with(ನಂತರವೇ) | S ನಿರ್ದೇಶಕರು=director | O2 ಲಂಚ=bribe | V2 ಪಡೆದದ್ದನ್ನು=receive+PAST+VERBAL_NOUN>take | V ಒಪ್ಪಿಕೊಂಡರು=admit+PAST .
      clauses: 2=O
      also: (T S O2-V2) V
    not-until-then.4:
      say: S2 ಮಣ್ಣು=soil | M2 ಸಾಕಷ್ಟು=enough | V2 ಬೆಚ್ಚಗಾಗುವ=warm+become | L2 ತನಕ=until@until-with(ತನಕ) | S ಈ=this ಬೀಜಗಳು=seed+PLURAL | V ಮೊಳಕೆಯೊಡೆಯುವುದಿಲ್ಲ=sprout+not .
      also: S S2 M2 V2 L2 V
    not-until-then.5:
      say: P2 ಶಿಖರವನ್ನು=summit+ACCUSATIVE | V2 ತಲುಪಿದಾಗ=reach+when-link | L2 ಮಾತ್ರ=only@only-after-with(-ಆಗ_ಮಾತ್ರ) | E [ ನಿಮಗೆ=you-plural+DATIVE ] | S ಇಡೀ=whole ವಿಹಂಗಮ_ನೋಟ=panorama | V ಕಾಣಿಸುತ್ತದೆ=see:ಕಾಣಿಸು .
      also: (P2-V2-L2 E S) V
      not: ತಲುಪಿದಾಗ > ತಲುಪುವ / ತಲುಪುತ್ತೀರಿ / ಯಾವಾಗ ತಲುಪುವ @only-after-with(-ಆಗ_ಮಾತ್ರ)
    story.1:
      say: P2 ಸೇತುವೆಯನ್ನು=bridge+ACCUSATIVE | V2 ತಲುಪುತ್ತಿದ್ದಂತೆಯೇ=reach+no-sooner | E ಲಿಯೋಗೆ=leo+DATIVE | P ನದಿಯಲ್ಲಿ=river+in | S ಒಂದು=INDEFINITE ಪುಟ್ಟ=small:ಪುಟ್ಟ ಕೈ=hand | V ಕಾಣಿಸಿತು=see:ಕಾಣಿಸು+PAST .
    story.2:
      say: S ಅವನು=he | M2 ಹಿಂದುಮುಂದು_ನೋಡದೆ=instinctively:ಹಿಂದುಮುಂದು_ನೋಡದೆ | P2 ಕೊರೆಯುವ=icy ನೀರಿಗೆ=water+into | V2 ಧುಮುಕಿ=plunge+CONVERB , | M ಸೆಳೆತದ=current-water+GENITIVE ವಿರುದ್ಧ=against | Mb ಉಗ್ರವಾಗಿ=fiercely | V ಹೋರಾಡಿದನು=fight+PAST .
    story.3:
      say: V2 ಈಜಿ=swim+CONVERB ವಾಪಸ್=back ಬಂದ=come+PAST+PARTICIPLE | L2 ಮೇಲಷ್ಟೇ=after+only , | S3 ತಾನು=self>he ರಕ್ಷಿಸಿದ್ದು=rescue+VERBAL_NOUN | C3 ಒಂದು=INDEFINITE ದೊಡ್ಡ=large ಗೊಂಬೆಯನ್ನು=doll+ACCUSATIVE | L3 ಎಂದು=that-clause | S ಅವನು=he | V ಗಮನಿಸಿದನು=notice+PAST .
      clauses: 3=O
    story.4:
      say: S2 ಸಾರಾಳ=sara+GENITIVE ಪುಟ್ಟ=small:ಪುಟ್ಟ ಮಗಳು=daughter | M2 ಕಣ್ಣೀರಿಡುತ್ತಾ=tear+put+while | P2 ಅವನ=he+GENITIVE ಕಡೆಗೆ=toward | V2 ಓಡಿಬರುವ=run+come | L2 ತನಕ=until | S ಪರಿಸ್ಥಿತಿ=situation | C ಹಾಸ್ಯಾಸ್ಪದವಾಗಿ=ludicrous | V ತೋರುತ್ತಿತ್ತು=seem+IMPERFECT .
    story.5:
      say: S ಅವಳು=she | T ದಿನವಿಡೀ=day+all | O ಆ=that ಗೊಂಬೆಯನ್ನು=doll+ACCUSATIVE | V ಹುಡುಕುತ್ತಿದ್ದಳು=search+IMPERFECT , | L2 ಹಾಗಾಗಿ=so | T2 ಈಗ=now | S2 ನೀನೇ=you+EMPHASIS | C2 ಅವಳ=her ಹೀರೋ=hero-brave:ಹೀರೋ>hero .
      clauses: 2=main
  questions:
    - ಲಿಯೋ ನದಿಯಿಂದ ಏನನ್ನು ಹೊರತಂದನು? | ಗೊಂಬೆಯನ್ನು. | ಮಗುವನ್ನು. | ನಾಯಿಯನ್ನು.
    - ಈ ಸಾಹಸದಿಂದ ಯಾರಿಗೆ ಹೆಚ್ಚು ಸಂತೋಷವಾಯಿತು? | ಸಾರಾಳ ಮಗಳಿಗೆ. | ಟಾಮ್‌ನ ತಂಗಿಗೆ. | ಮಿಯಾಳ ಬಾಸ್‌ಗೆ.

likeness:
  title: ಹೋಲಿಕೆ
  patterns:
    imagined-likeness:
      name: ಕಲ್ಪಿತ ವಿಷಯಕ್ಕೆ ಹೋಲಿಸುವುದು
      shape:
        - S V+ಏನೋ ಎಂಬಂತೆ S V
        - S V+ಅಂತೆ S V
      notes: as-if-with(ಎಂಬಂತೆ) as-if-with(-ಅಂತೆ)
    drawing-a-parallel:
      name: ಸಾಮ್ಯವನ್ನು ತೋರಿಸುವುದು
      shape:
        - S ಹೇಗೆ V+ಓ , ಹಾಗೆಯೇ S V
        - S V+ಉವಂತೆಯೇ S V
      notes: just-as-with(ಹಾಗೆಯೇ) relative-correlative(ಹೇಗೆ,ಹಾಗೆಯೇ)
      forms: ಬೇಕು → ಹೇಗೆ ಬೇಕೋ
  sentences:
    imagined-likeness.1:
      say: S [ ಅವನು=he ] | R ಸಹೋದ್ಯೋಗಿಗಳ=colleague+PLURAL+GENITIVE ಜೊತೆ=with , | S2 [ ಅವರು=they ] | C2 [ ತನ್ನ=his:ತನ್ನ ] ಕೈಕೆಳಗಿನವರು=subordinate | L2 ಎಂಬಂತೆ=as-if@as-if-with(ಎಂಬಂತೆ) | V ಮಾತನಾಡುತ್ತಾನೆ=talk .
      also:
        - (S R S2-C2-L2) V
        - ಅವನು ತನ್ನ ಸಹೋದ್ಯೋಗಿಗಳ ಜೊತೆ, ಅವರು ಕೈಕೆಳಗಿನವರು ಎಂಬಂತೆ ಮಾತನಾಡುತ್ತಾನೆ.
      not: ಎಂಬಂತೆ > ಎಂಬ / ಎಂದರೆ / ಎಂಬುದು @as-if-with(ಎಂಬಂತೆ)
    imagined-likeness.2:
      say: S2 ಉತ್ತರ=answer-noun | E2 [ ತನಗೆ=self+DATIVE>she ] | T2 ಆರಂಭದಿಂದಲೇ=beginning+from | V2 ಗೊತ್ತಿತ್ತು=know+PAST | L2 ಎಂಬಂತೆ=as-if@as-if-with(ಎಂಬಂತೆ) | S [ ಅವಳು=she ] | M ಜಂಬದಿಂದ=smugly | V ಮುಗುಳ್ನಕ್ಕಳು=smile+PAST .
      also: (S (S2 E2 T2)-V2-L2) M V
    imagined-likeness.3:
      say: S2 ನಾನು=i | O2 [ ಏನೋ=something ] ಸಂವೇದನಾರಹಿತ=insensitive ಮಾತು=remark | V2 ಹೇಳಿದಂತೆ=say+as-if@as-if-with(-ಅಂತೆ) | S [ ನೀನು=you ] | O ನನ್ನನ್ನು=i+ACCUSATIVE | M ಏಕೆ=why | V ನೋಡುತ್ತಿದ್ದೀಯ=look+PROGRESSIVE ?
      also: (S2-O2-V2 S O M) V
    imagined-likeness.4:
      say: P2 ಅಡುಗೆಮನೆಯ=kitchen+GENITIVE ಮೂಲಕ=through | S2 ರೈಲು=train | V2 ಹಾದುಹೋಗುತ್ತಿರುವಂತೆ=pass+as-if@as-if-with(-ಅಂತೆ) | S ಹಳೆಯ=old ವಾಷಿಂಗ್_ಮಷಿನ್=washing-machine | V ಗುಡುಗುತ್ತದೆ=rumble .
      also: (S (P2 S2)-V2) V
      not: ಹಾದುಹೋಗುತ್ತಿರುವಂತೆ > ಹಾದುಹೋಗಲು / ಹಾದುಹೋಗುವುದನ್ನು / ಹಾದುಹೋಗು @as-if-with(-ಅಂತೆ)
    imagined-likeness.5:
      say: S2 [ ನಮ್ಮ=our ] ಗ್ರಹದ=planet+GENITIVE ಸಂಪನ್ಮೂಲಗಳು=resource+PLURAL | C2 ಅಪರಿಮಿತ=limitless | L2 ಎಂಬಂತೆ=as-if@as-if-with(ಎಂಬಂತೆ) | S [ ನಾವು=we ] | O ನೀರನ್ನು=water+ACCUSATIVE | V ಬಳಸುತ್ತೇವೆ=use .
      also: (S2-C2-L2 S O) V
      not: ಎಂಬಂತೆ > ಎಂಬ / ಎಂಬುದನ್ನು / ಎಂಬುದು @as-if-with(ಎಂಬಂತೆ)
    drawing-a-parallel.1:
      say: E2 ಓಟಗಾರನಿಗೆ=runner+DATIVE | S2 ತ್ರಾಣ=stamina | M2 ಹೇಗೆ=how>just-as | V2 ಬೇಕೋ=need+RELATIVE , | L@correlative-opens-main(ಹಾಗೆಯೇ) ಹಾಗೆಯೇ=just-as>thus@just-as-with(ಹಾಗೆಯೇ) | E ಬರಹಗಾರನಿಗೆ=writer+DATIVE | S ತಾಳ್ಮೆ=patience | V ಬೇಕು=need .
      also: (M2 E2 S2 / E2 M2 S2) V2 , L E S V
      not: ಬೇಕೋ > ಬೇಕೇ / ಬೇಕಾದ / ಬೇಕಾಗಲು @fixed-pair(ಹೇಗೆ,-ಓ)
    drawing-a-parallel.2:
      say: S2 [ ಒಂದು=INDEFINITE ] ಹಾಡು=song | O2 ನೆನಪುಗಳನ್ನು=memory-recollection+PLURAL+ACCUSATIVE | V2 ಮೂಡಿಸುವಂತೆಯೇ=evoke+just-as@just-as-with(-ಅಂತೆಯೇ) | S ಪರಿಚಿತ=familiar ವಾಸನೆಯೂ=smell-noun+also | V ಮೂಡಿಸಬಲ್ಲದು=evoke+can .
      also:
        - S2 V2 S O2 V / S S2 O2 V2 V
        - O2 S2 V2 S V
    drawing-a-parallel.3:
      say: S2 ಪರಾವಲಂಬಿಗಳು=parasite+PLURAL | O2 ಮರವನ್ನು=tree+ACCUSATIVE | M2 ಹೇಗೆ=how>just-as | V2 ದುರ್ಬಲಗೊಳಿಸುತ್ತವೆಯೋ=weaken+RELATIVE , | L@correlative-opens-main(ಹಾಗೆಯೇ) ಹಾಗೆಯೇ=just-as>thus@just-as-with(ಹಾಗೆಯೇ) | S ಮೋಸ=deceit | O ಸ್ನೇಹವನ್ನು=friendship+ACCUSATIVE | V ದುರ್ಬಲಗೊಳಿಸುತ್ತದೆ=weaken .
      also: (S2 O2 M2) V2 , L (S O) V
      not: ಹಾಗೆಯೇ > ಅಲ್ಲಿಯೇ / ಆದರೆ / ಏಕೆಂದರೆ @fixed-pair(ಹೇಗೆ,ಹಾಗೆಯೇ)
    drawing-a-parallel.4:
      say: S2 ನಾನು=i | M2 [ ನನ್ನ=my ] ಹಿಂದಿನವರಿಂದ=predecessor+from | V2 ಕಲಿತಂತೆಯೇ=learn+PAST+just-as@just-as-with(-ಅಂತೆಯೇ) | S [ ನೀವೂ=you:ನೀವು+also ] | M ನನ್ನಿಂದ=i+from | V ಕಲಿಯುತ್ತೀರಿ=learn .
      also: (S2 M2) V2 (S M) V / S S2 M2 V2 M V
      not: ಕಲಿತಂತೆಯೇ > ಕಲಿಯಲು / ಕಲಿತೆನಂತೆಯೇ / ಕಲಿಯುತ್ತಾ @just-as-with(ಕಲಿತಂತೆಯೇ)
    drawing-a-parallel.5:
      say: S2 ಗಿಡಗಳು=plant+PLURAL | O2 ಬೆಳಕನ್ನು=light+ACCUSATIVE | V2 ನೆಚ್ಚಿಕೊಳ್ಳುವಂತೆಯೇ=rely+just-as@just-as-with(-ಅಂತೆಯೇ) | S ಮಕ್ಕಳು=child+PLURAL | M ಭರವಸೆಗಾಗಿ=reassurance+for | O [ ತಮ್ಮ=their:ತಮ್ಮ ] ತಂದೆತಾಯಿಯನ್ನು=parent+ACCUSATIVE | V ನೆಚ್ಚಿಕೊಳ್ಳುತ್ತಾರೆ=rely .
      also: (S2 O2 V2 (S M O) / S S2 O2 V2 (M O)) V
    story.1:
      say: S2 ಜಗತ್ತೇ=world+EMPHASIS | V2 ಮುಗಿದುಹೋಯಿತು=end-verb+PAST | L2 ಎಂಬಂತೆ=as-if | S ಟಾಮ್‌ನ=tom+GENITIVE ಹೊಸ=new ಶಿಷ್ಯೆ=apprentice+FEMININE | O ಸೀದುಹೋದ=burn:ಸೀದುಹೋಗು+PARTICIPLE ಸಾಸನ್ನು=sauce+ACCUSATIVE | V ದಿಟ್ಟಿಸಿದಳು=stare+PAST .
    story.2:
      say: S2 ಮಗು=child | M2 ಬಿದ್ದು=fall+CONVERB ಬಿದ್ದು=fall+CONVERB@doubling | O2 ನಡೆಯಲು=walk+INFINITIVE | V2 ಕಲಿಯುವಂತೆಯೇ=learn+just-as , | S ಬಾಣಸಿಗರು=cook-noun | M ತಪ್ಪುಗಳ=mistake+PLURAL+GENITIVE ಮೂಲಕ=through | V ಕಲಿಯುತ್ತಾರೆ=learn .
    story.3:
      say: S ಅವನು=he | O2 ಪೂರ್ತಿ=entirely>completely ಕಪ್ಪಾದ=black ಬಾಣಲೆಯೊಂದನ್ನು=frying-pan+INDEFINITE+ACCUSATIVE | V2 ಹೊರತೆಗೆದು=take-out+CONVERB , | S3 ಅದು=it | C3 ಅಮೂಲ್ಯ=precious ರತ್ನವೋ=gem | L3 ಎಂಬಂತೆ=as-if | V ಹಿಡಿದುಕೊಂಡನು=hold+PAST .
    story.4:
      say: T ಬಾಣಸಿಗನಾದ=cook-noun+become ಮೊದಲ=first ದಿನವೇ=day+EMPHASIS | S ನಾನು=i | O ಇದನ್ನು=this:ಇದು+ACCUSATIVE | V ಸುಟ್ಟೆ=burn+PAST ; | S2 ಅಗ್ನಿಶಾಮಕ_ಸಿಬ್ಬಂದಿ=firefighter | T2 ಎರಡು_ಸಲ=twice | V2 ಬರಬೇಕಾಯಿತು=come+must+PAST .
      clauses: 2=main
    story.5:
      say: S ಅವಳು=she | V2 ನಕ್ಕು=laugh+CONVERB | T ಮತ್ತೆ=again | V ಆರಂಭಿಸಿದಳು=begin+PAST ; | T3 ಈಗ=now | P3 ಒಲೆಯ=stove+GENITIVE ಮೇಲ್ಗಡೆ=over:ಮೇಲ್ಗಡೆ | S3 ಎರಡು=two ಕಪ್ಪು=black ಬಾಣಲೆಗಳು=frying-pan+PLURAL | V3 ನೇತಾಡುತ್ತಿವೆ=hang:ನೇತಾಡು+PROGRESSIVE .
      clauses: 3=main
  questions:
    - ಶಿಷ್ಯೆಗೆ ಏಕೆ ಬೇಸರವಾಗಿತ್ತು? | ಅವಳ ಸಾಸ್ ಸೀದುಹೋಗಿತ್ತು. | ಅವಳು ತಟ್ಟೆ ಒಡೆದಿದ್ದಳು. | ಟಾಮ್ ಅವಳ ಮೇಲೆ ಕೂಗಾಡಿದ್ದನು.
    - ಹಳೆಯ ಬಾಣಲೆಯನ್ನು ಹಾಳುಮಾಡಿದ್ದು ಯಾರು? | ಟಾಮ್. | ಒಮರ್. | ನೀನಾ.

degrees:
  title: ಮಟ್ಟಗಳು
  patterns:
    even-less-likely:
      name: ಇನ್ನೂ ಅಸಂಭವವಾದದ್ದನ್ನು ತಳ್ಳಿಹಾಕುವುದು
      shape: O V+ಉವುದು ಇರಲಿ , O V+ಅಲೂ ಆಗುವುದಿಲ್ಲ
      notes: let-alone-with(ಇರಲಿ) fixed-pair(ಇರಲಿ,-ಊ)
      forms: ಓದಲು → ಓದಲೂ
    correcting-an-impression:
      name: ತಪ್ಪು ಕಲ್ಪನೆಯನ್ನು ತಿದ್ದುವುದು
      shape:
        - O V+ಉವುದು ಹಾಗಿರಲಿ , S V
        - S C ಎನ್ನುವುದಕ್ಕಿಂತ C
      notes: far-from-with(ಹಾಗಿರಲಿ) not-so-much-with(ಎನ್ನುವುದಕ್ಕಿಂತ)
  sentences:
    even-less-likely.1:
      say: O2 ಭರ್ಜರಿ=elaborate:ಭರ್ಜರಿ ಊಟ=meal>dinner | V2 ತಯಾರಿಸುವುದು=prepare+VERBAL_NOUN | L2 ಇರಲಿ=let-alone@let-alone-with(ಇರಲಿ) , | E ಒಮರ್‌ಗೆ=omar+DATIVE | O [ ಒಂದು=INDEFINITE ] ಮೊಟ್ಟೆ=egg | V ಬೇಯಿಸಲೂ=boil:ಬೇಯಿಸು+INFINITIVE+even | X [ ಸರಿಯಾಗಿ=correctly>barely ] | Vb ಬರುವುದಿಲ್ಲ=come+not>can+not .
      also:
        - (O2 V2 L2 , (E O-V X) / E O2 V2 L2 , (O-V X)) Vb
        - (E O-V X) Vb , O2 V2 L2
        - O2 V2 L2 , E O X V Vb / E O2 V2 L2 , O X V Vb
      not: ಇರಲಿ > ಇರಲು / ಇದೆ / ಇದ್ದರೆ @let-alone-with(ಇರಲಿ)
    even-less-likely.2:
      say: S2 ಇಡೀ=whole ಚಿತ್ರಕಥೆ=screenplay | L2 ಇರಲಿ=let-alone@let-alone-with(ಇರಲಿ) , | O3 ಸಾರಾಂಶ=synopsis | V3 ಓದಲೂ=read+INFINITIVE+even | E [ ನನಗೆ=i+DATIVE ] | S ಸಮಯ=time | V ಇಲ್ಲ=be+not>have+not .
      also:
        - (E S2 L2 , O3 V3 / S2 L2 , E O3 V3) S V
        - (E O3-V3) S V , S2 L2
        - S2 L2 , O3 V3 S E V
      not: ಇರಲಿ > ಇರಲು / ಇರುವ / ಒಂಟಿ @let-alone-with(ಇರಲಿ)
    even-less-likely.3:
      say: S2 ತೀರಪ್ರದೇಶದ=waterfront+GENITIVE ಮನೆ=house | L2 ಇರಲಿ=let-alone@let-alone-with(ಇರಲಿ) , | S ಉಪನಗರದ=suburban ಫ್ಲ್ಯಾಟ್=apartment ಕೂಡ=even | E ನಮಗೆ=we+DATIVE | V ಎಟುಕುವುದಿಲ್ಲ=reach:ಎಟುಕು+not>afford+not .
      also:
        - (E S2 L2 , S / S2 L2 , E S) V
        - (E S) V , S2 L2
    even-less-likely.4:
      say: S2 ಹವ್ಯಾಸಿ=amateur | L2 ಇರಲಿ=let-alone@let-alone-with(ಇರಲಿ) , | S ವೃತ್ತಿಪರರು=professional-noun ಕೂಡ=even | M ಇಷ್ಟು=such:ಇಷ್ಟು ನಿಖರತೆಯಿಂದ=precision+with | V ಕೆಲಸ_ಮಾಡಲಾರರು=work+can+not .
      also:
        - S2 L2 , M S V
        - (S M) V , S2 L2 / M S2 L2 , S V
      not: ಇರಲಿ > ಇರಲು / ಒಂಟಿ / ಇದ್ದು @let-alone-with(ಇರಲಿ)
    even-less-likely.5:
      say: M2 [ ತನ್ನ=his:ತನ್ನ ] ಅಕ್ಷಮ್ಯ=inexcusable ವರ್ತನೆಗೆ=behavior+for | V2 ಕ್ಷಮೆ_ಕೇಳುವುದು=apologize+VERBAL_NOUN | L2 ಇರಲಿ=let-alone@let-alone-with(ಇರಲಿ) , | S ಅವನು=he | T ಎಂದೂ=never | O ಪಶ್ಚಾತ್ತಾಪವನ್ನೂ=remorse+even | V ತೋರಿಸಲಿಲ್ಲ=show+not+PAST .
      also:
        - (M2 V2 L2 , (S T O) / S M2 V2 L2 , (T O)) V
        - (S T O) V , M2 V2 L2
    correcting-an-impression.1:
      say: O2 ಹಗೆತನ=hostile:ಹಗೆತನ | V2 ತೋರಿಸುವುದು=show+VERBAL_NOUN>be | L2 ಹಾಗಿರಲಿ=far-from@far-from-with(ಹಾಗಿರಲಿ) , | S ಹಳ್ಳಿಗರು=villager+PLURAL | O ನಮ್ಮನ್ನು=we+ACCUSATIVE | M ತಮ್ಮ=their:ತಮ್ಮ ಜೊತೆ=with>share ಊಟಕ್ಕೆ=meal+for | V ಆಹ್ವಾನಿಸಿದರು=invite+PAST .
      also: (O2 V2 L2 , (S O M) / S O2 V2 L2 , (O M)) V
      not: ತೋರಿಸುವುದು > ತೋರಿಸು / ತೋರಿಸುತ್ತಾ / ತೋರಿಸಿತು @verb-form-before(ಹಾಗಿರಲಿ,VERBAL_NOUN)
    correcting-an-impression.2:
      say: S ಈ=this ಉಂಗುರದ=ring+GENITIVE ಮೌಲ್ಯ=value | M ಆರ್ಥಿಕ=financial ಎನ್ನುವುದಕ್ಕಿಂತ=say:ಎನ್ನು+than@not-so-much-with(ಎನ್ನುವುದಕ್ಕಿಂತ) | C [ ಹೆಚ್ಚಾಗಿ=more ] ಭಾವನಾತ್ಮಕ=sentimental .
      also: M S C
      not: ಎನ್ನುವುದಕ್ಕಿಂತ > ಎನ್ನುವುದನ್ನು / ಎನ್ನಲು / ಎನ್ನುಗಿಂತ @not-so-much-with(ಎನ್ನುವುದಕ್ಕಿಂತ)
    correcting-an-impression.3:
      say: O2 ಸಮಯ=time | V2 ಉಳಿಸುವುದು=save-economize+VERBAL_NOUN | L2 ಹಾಗಿರಲಿ=far-from@far-from-with(ಹಾಗಿರಲಿ) , | S ಈ=this ಅಧಿಕಾರಶಾಹಿ=bureaucratic ಕಾರ್ಯವಿಧಾನಗಳು=procedure+PLURAL | O ನಮ್ಮ=our ಕೆಲಸವನ್ನು=work-noun+ACCUSATIVE | M ವಿಪರೀತ=terribly>enormously | V ಜಟಿಲಗೊಳಿಸುತ್ತವೆ=complicate .
      also: (O2 V2 L2 , (S O) / S O2 V2 L2 , O) M V
    correcting-an-impression.4:
      say: S ಅವಳ=her ಯಶಸ್ಸು=success | M ಅದೃಷ್ಟಕ್ಕಿಂತ=luck+than@not-so-much-with(-ಗಿಂತ_ಹೆಚ್ಚಾಗಿ) [ ಹೆಚ್ಚಾಗಿ=more ] | Mb ಕರ್ತವ್ಯನಿಷ್ಠ=conscientious ದುಡಿಮೆಯಿಂದ=work-noun:ದುಡಿಮೆ+from | V ಬಂದಿದೆ=come+PERFECT .
      also: M (S Mb) V
      not: ಅದೃಷ್ಟಕ್ಕಿಂತ > ಅದೃಷ್ಟವನ್ನು / ಅದೃಷ್ಟದಲ್ಲಿ / ಅದೃಷ್ಟದ @not-so-much-with(-ಗಿಂತ_ಹೆಚ್ಚಾಗಿ)
    correcting-an-impression.5:
      say: S ನಿಮ್ಮ=your:ನಿಮ್ಮ ಪುಸ್ತಕ=book | X [ ಖಂಡಿತ=of-course>far-from ] | C ಮೇಲುಮೇಲಿನದಲ್ಲ=superficial+be+not ; | L2 [ ಬದಲಾಗಿ=but-rather@far-from-with(ಅಲ್ಲ_…_ಬದಲಾಗಿ) ] | M2 ಅನ್ಯಾಯದ=injustice+GENITIVE ಬಗ್ಗೆ=about | O2 ಗಾಢವಾದ=profound ಪ್ರಶ್ನೆಗಳನ್ನು=question+PLURAL+ACCUSATIVE | V2 ಎತ್ತುತ್ತದೆ=raise-question .
      clauses: 2=main
      also: (S X) C ; L2 (M2 O2) V2
    story.1:
      say: T ತನ್ನ=her:ತನ್ನ ಮೊದಲ=first ಸಾರ್ವಜನಿಕ=public ಉಪನ್ಯಾಸಕ್ಕೆ=lecture+DATIVE ಮುನ್ನ=before:ಮುನ್ನ | E ನೀನಾಗೆ=nina+DATIVE | S2 ನಿದ್ದೆ=sleep-noun>sleep | L2 ಇರಲಿ=let-alone , | V ಹಾಯಾಗಿರಲೂ=relax+INFINITIVE+even | Vb ಆಗಲಿಲ್ಲ=can:ಆಗು+not+PAST .
    story.2:
      say: E ನನಗೆ=i+DATIVE | M ಮಾತನಾಡುವುದಕ್ಕಿಂತ=speak+than ಹೆಚ್ಚಾಗಿ=more | Mb ಆ=that ವಿಲಕ್ಷಣ=eccentric ಪ್ರಾಧ್ಯಾಪಕರ=professor+GENITIVE ಪ್ರಶ್ನೆಗಳ=question+PLURAL+GENITIVE ಬಗ್ಗೆ=about | S ಭಯ=fear>afraid | V ಇದೆ=be .
    story.3:
      say: S ಪ್ರಾಧ್ಯಾಪಕರು=professor | T2 ಉಪನ್ಯಾಸದ=lecture+GENITIVE ಉದ್ದಕ್ಕೂ=throughout | V2 ಹುಬ್ಬು_ಗಂಟಿಕ್ಕಿಕೊಂಡಿದ್ದು=frown+CONVERB , | T ಆಮೇಲೆ=then | O ಕೈ=hand | V ಎತ್ತಿದರು=raise:ಎತ್ತು+PAST ; | S3 ಅವಳು=she | V3 ಕಂಗಾಲಾದಳು=dismay:ಕಂಗಾಲು+become+PAST .
      clauses: 3=main
    story.4:
      say: O2 ಅವಳ=her ಸಂಶೋಧನೆಯನ್ನು=research+ACCUSATIVE | V2 ಟೀಕಿಸುವುದು=criticize+VERBAL_NOUN | L2 ಹಾಗಿರಲಿ=far-from , | S ಅವರು=he:ಅವರು | O3 ಅದನ್ನು=it+ACCUSATIVE | C3 ಒಳನೋಟವುಳ್ಳದ್ದು=insightful ಎಂದು=QUOTATIVE | V3 ಕರೆದು=call-name+CONVERB , | V ಜೊತೆಗೂಡಿ_ಕೆಲಸ_ಮಾಡಲು=collaborate+INFINITIVE | Vb ಮುಂದಾದರು=offer:ಮುಂದಾಗು+PAST .
    story.5:
      say: O2 ಕನ್ನಡಕವನ್ನು=glasses+ACCUSATIVE | P2 ರೈಲಿನಲ್ಲಿ=train+in | V2 ಬಿಟ್ಟುಬಂದಿದ್ದರಿಂದಷ್ಟೇ=leave-behind+because+only | S ಅವರು=he:ಅವರು | V ಹುಬ್ಬು_ಗಂಟಿಕ್ಕಿದ್ದರು=frown+PAST_PERFECT .
  questions:
    - ಪ್ರಾಧ್ಯಾಪಕರು ಏನು ಮಾಡಲು ಮುಂದಾದರು? | ನೀನಾಳ ಜೊತೆ ಕೆಲಸ ಮಾಡಲು. | ಅವಳ ಉಪನ್ಯಾಸವನ್ನು ಪ್ರಕಟಿಸಲು. | ಅವಳ ತಪ್ಪುಗಳನ್ನು ತಿದ್ದಲು.
    - ಪ್ರಾಧ್ಯಾಪಕರು ಏಕೆ ಹುಬ್ಬು ಗಂಟಿಕ್ಕಿದ್ದರು? | ಅವರ ಬಳಿ ಕನ್ನಡಕ ಇರಲಿಲ್ಲ. | ಅವರಿಗೆ ಸರಿಯಾಗಿ ಕೇಳಿಸುತ್ತಿರಲಿಲ್ಲ. | ಅವರಿಗೆ ತಲೆನೋವು ಇತ್ತು.
