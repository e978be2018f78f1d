imagining:
  title: ಕಲ್ಪನೆ
  patterns:
    unreal-condition:
      name: ಬೇರೆ ಪರಿಸ್ಥಿತಿಯನ್ನು ಕಲ್ಪಿಸುವುದು
      shape: S ಇದ್ದಿದ್ದರೆ S O V+ಉತ್ತಿದ್ದೆ
      notes: unreal-condition-with(-ಇದ್ದರೆ) unreal-result-with(-ಉತ್ತಿದ್ದೆ) past-form-for-unreal
      forms:
        - ಇದ್ದರೆ → ಇದ್ದಿದ್ದರೆ
        - ಕಲಿಯುತ್ತೇನೆ → ಕಲಿಯುತ್ತಿದ್ದೆ
    making-wishes:
      name: ಬಯಕೆಯನ್ನು ಹೇಳುವುದು
      shape: S V+ಇದ್ದರೆ ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು
      notes: wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) unreal-condition-with(-ಇದ್ದರೆ) past-form-for-unreal
  sentences:
    unreal-condition.1:
      say: E2 [ ನನಗೆ=i+DATIVE ] | S2 ಹೆಚ್ಚು=more ಸಮಯ=time | V2 ಇದ್ದಿದ್ದರೆ=be+if>have+if@unreal-condition-with(-ಇದ್ದರೆ) | S [ ನಾನು=i ] | O ಇನ್ನೊಂದು=other:ಇನ್ನೊಂದು ಭಾಷೆ=language | V ಕಲಿಯುತ್ತಿದ್ದೆ=learn+CONDITIONAL@unreal-result-with(-ಉತ್ತಿದ್ದೆ) .
      also:
        - S S2 V2 O V
        - S2 E2 V2 S O V
        - E2 S2 V2 O S V
        - ನನಗೆ ಸಮಯ ಹೆಚ್ಚು ಇದ್ದಿದ್ದರೆ ನಾನು ಇನ್ನೊಂದು ಭಾಷೆ ಕಲಿಯುತ್ತಿದ್ದೆ.
      not: ಕಲಿಯುತ್ತಿದ್ದೆ > ಕಲಿತೆ / ಕಲಿತಿದ್ದೇನೆ / ಕಲಿಯುತ್ತಿದ್ದೇನೆ @unreal-result-with(-ಉತ್ತಿದ್ದೆ)
    unreal-condition.2:
      say: S2 [ ನೀನು=you ] | C2 ಕೋಟ್ಯಧಿಪತಿ=millionaire | V2 ಆಗಿದ್ದರೆ=be:ಆಗಿರು+if@unreal-condition-with(-ಇದ್ದರೆ) | O ಏನು=what | V ಮಾಡುತ್ತಿದ್ದೆ=do+CONDITIONAL ?
      also: C2 V2 S2 O V
      not: ಮಾಡುತ್ತಿದ್ದೆ > ಮಾಡಿದೆ / ಮಾಡಿದ್ದೀಯ @unreal-result-with(-ಉತ್ತಿದ್ದೆ) / ಮಾಡುತ್ತಿತ್ತು @verb-agrees
    unreal-condition.3:
      say: S2 [ ನಮ್ಮ=our ] ಸಂಬಳ=salary | C2 ಹೆಚ್ಚು=more>high | V2 ಇದ್ದಿದ್ದರೆ=be+if@unreal-condition-with(-ಇದ್ದರೆ) | S [ ನಾವು=we ] | O [ ಇನ್ನೂ=more:ಇನ್ನೂ ] ದೊಡ್ಡ=big ಫ್ಲ್ಯಾಟ್=apartment | V ಖರೀದಿಸುತ್ತಿದ್ದೆವು=buy+CONDITIONAL .
      also:
        - S S2 C2 V2 O V
        - ನಮ್ಮ ಸಂಬಳ ಇನ್ನೂ ಹೆಚ್ಚು ಇದ್ದಿದ್ದರೆ ನಾವು ದೊಡ್ಡ ಫ್ಲ್ಯಾಟ್ ಖರೀದಿಸುತ್ತಿದ್ದೆವು.
        - ಹೆಚ್ಚು ಸಂಬಳ ಇದ್ದಿದ್ದರೆ ನಾವು ಇನ್ನೂ ದೊಡ್ಡ ಫ್ಲ್ಯಾಟ್ ಖರೀದಿಸುತ್ತಿದ್ದೆವು.
    unreal-condition.4:
      say: P2 ಈ=this ಸುರಂಗದಲ್ಲಿ=tunnel+in | S2 ಉತ್ತಮ=good:ಉತ್ತಮ ಬೆಳಕಿನ_ವ್ಯವಸ್ಥೆ=lighting | V2 ಇದ್ದಿದ್ದರೆ=be+if>have+if@unreal-condition-with(-ಇದ್ದರೆ) | E ಸೈಕಲ್_ಸವಾರರಿಗೆ=cyclist+PLURAL+DATIVE | C [ ಹೆಚ್ಚು=more ] ಸುರಕ್ಷಿತ=safe | V ಅನಿಸುತ್ತಿತ್ತು=feel+CONDITIONAL .
      also: (E (P2 S2)-V2) C V
    unreal-condition.5:
      say: S2 ಜೇನುನೊಣಗಳು=bee+PLURAL | V2 ಕಣ್ಮರೆಯಾಗಿದ್ದರೆ=disappear:ಕಣ್ಮರೆಯಾಗು+if | S ಅನೇಕ=many ಸಸ್ಯ=plant:ಸಸ್ಯ ಪ್ರಭೇದಗಳು=species+PLURAL | V ಬದುಕುತ್ತಿರಲಿಲ್ಲ=survive+not+CONDITIONAL@unreal-result-with(-ಉತ್ತಿರಲಿಲ್ಲ) .
      also: S S2 V2 V
      not: ಬದುಕುತ್ತಿರಲಿಲ್ಲ > ಬದುಕಲಿಲ್ಲ / ಬದುಕಿರಲಿಲ್ಲ / ಬದುಕುತ್ತಿಲ್ಲ @unreal-result-with(-ಉತ್ತಿರಲಿಲ್ಲ)
    making-wishes.1:
      say: T2 ಬೆಳಿಗ್ಗೆ=morning | E2 [ ನನಗೆ=i+DATIVE ] | S2 ಹೆಚ್ಚು=more ಶಕ್ತಿ=energy | V2 ಇದ್ದಿದ್ದರೆ=be+if>have | V ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish@wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) .
      also:
        - E2 T2 S2 V2 V
        - ಬೆಳಿಗ್ಗೆ ನನಗೆ ಶಕ್ತಿ ಹೆಚ್ಚು ಇದ್ದಿದ್ದರೆ ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು.
        - ನನಗೆ ಬೆಳಿಗ್ಗೆ ಶಕ್ತಿ ಹೆಚ್ಚು ಇದ್ದಿದ್ದರೆ ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು.
      not: ಇದ್ದಿದ್ದರೆ > ಇತ್ತು / ಇದೆ / ಇರುವ @unreal-condition-with(-ಇದ್ದರೆ)
    making-wishes.2:
      say: S2 [ ನನ್ನ=my ] ರೂಮ್‌ಮೇಟ್=roommate | M2 ಅಷ್ಟು=so-degree ಜೋರಾಗಿ=loudly | V2 ಗೊರಕೆ_ಹೊಡೆಯದಿದ್ದರೆ=snore+not+if | V ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish@wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) .
      also: M2 S2 V2 V
      not: ಗೊರಕೆ_ಹೊಡೆಯದಿದ್ದರೆ > ಗೊರಕೆ_ಹೊಡೆಯಲಿಲ್ಲ / ಗೊರಕೆ_ಹೊಡೆಯುವುದಿಲ್ಲ / ಗೊರಕೆ_ಹೊಡೆಯದ @unreal-condition-with(-ಇದ್ದರೆ)
    making-wishes.3:
      say: S3 [ ತನ್ನ=her:ತನ್ನ ] ಆಸ್ಪತ್ರೆಯ=hospital+GENITIVE ವೇಳಾಪಟ್ಟಿ=schedule | C3 [ ಇನ್ನಷ್ಟು=more:ಇನ್ನಷ್ಟು ] ಸಡಿಲವಾಗಿದ್ದರೆ=flexible:ಸಡಿಲ+be+if | V2 ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish@wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) | L2 ಎಂದು=that-clause | E ಸಾರಾಗೆ=sara+DATIVE | V ಅನಿಸುತ್ತದೆ=feel>wish .
      clauses: 2=S 3=under-2
      also:
        - E S3 C3 V2 L2 V
        - ಆಸ್ಪತ್ರೆಯ ತನ್ನ ವೇಳಾಪಟ್ಟಿ ಇನ್ನಷ್ಟು ಸಡಿಲವಾಗಿದ್ದರೆ ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು ಎಂದು ಸಾರಾಗೆ ಅನಿಸುತ್ತದೆ.
        - ಸಾರಾಗೆ ಆಸ್ಪತ್ರೆಯ ತನ್ನ ವೇಳಾಪಟ್ಟಿ ಇನ್ನಷ್ಟು ಸಡಿಲವಾಗಿದ್ದರೆ ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು ಎಂದು ಅನಿಸುತ್ತದೆ.
    making-wishes.4:
      say: S2 ನೀನೂ=you+also | M2 ನಮ್ಮ=we+GENITIVE ಜೊತೆ=with | O2 ಈ=this ಕಾಮನಬಿಲ್ಲನ್ನು=rainbow+ACCUSATIVE | V2 ನೋಡುವಂತಿದ್ದರೆ=see+can+if | V ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish@wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) .
      also: (S2 M2 O2) V2 V
    making-wishes.5:
      say: P3 ಶಾಂತವಾದ=quiet ಉಪನಗರದಲ್ಲಿ=suburb+in | V3 ವಾಸಿಸುತ್ತಿದ್ದರೆ=live+if | V2 ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish@wish-with(ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು) | L2 ಎಂದು=that-clause | E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | T ಎಂದಾದರೂ=ever | V ಅನಿಸುತ್ತದೆಯೇ=feel+QUESTION>wish ?
      clauses: 2=S 3=under-2
      also: (P3-V3-V2-L2 E T) V
      not: ವಾಸಿಸುತ್ತಿದ್ದರೆ > ವಾಸಿಸಿದಿರಿ / ವಾಸಿಸುತ್ತೀರಿ / ವಾಸಿಸುವ @unreal-condition-with(-ಇದ್ದರೆ)
    story.1:
      say: V2 ಸುಸ್ತಾಗಿ=tired ಮಂಕಾಗಿರುವ=gloomy+be+RELATIVE | S ಟಾಮ್=tom | P ಸೆಕೆಯ=hot:ಸೆಕೆ+GENITIVE ಅಡುಗೆಮನೆಯಲ್ಲಿ=kitchen+in | O ಆಲೂಗಡ್ಡೆಯ=potato+GENITIVE | V ಸಿಪ್ಪೆ_ಸುಲಿಯುತ್ತಿದ್ದಾನೆ=peel+PROGRESSIVE .
      clauses: 2=in-S
    story.2:
      say: M2 ರೆಸ್ಟೋರೆಂಟಿನ=restaurant+GENITIVE ಬದಲು=instead-of | E2 ನನ್ನ=i+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S2 ಒಂದು=INDEFINITE ವಿಹಾರನೌಕೆ=yacht | V2 ಇದ್ದಿದ್ದರೆ=be+if>have | V ಚೆನ್ನಾಗಿರುತ್ತಿತ್ತು=nice+be+CONDITIONAL>wish .
    story.3:
      say: S2 ವಿಹಾರನೌಕೆ=yacht | V2 ಇದ್ದಿದ್ದರೆ=be+if>have+if | S ನೀನು=you | T ದಿನವಿಡೀ=day+all | O ಏನು=what | V ಮಾಡುತ್ತಿದ್ದೆ=do+CONDITIONAL ?
    story.4:
      say: P2 ಒಂದು=INDEFINITE ದ್ವೀಪಕ್ಕೆ=island+to | V2 ಹೋಗಿ=go+CONVERB>sail , | R ಅಲ್ಲಿನ=there+GENITIVE ಹಳ್ಳಿಗರಿಗೆ=villager+PLURAL+for | O ಮೀನಿನ=fish+GENITIVE ಸಾರು=stew:ಸಾರು | V ಮಾಡಿಕೊಡುತ್ತಿದ್ದೆ=make+give+CONDITIONAL>cook+i .
    story.5:
      say: X ಅಭಿನಂದನೆಗಳು=congratulations , | S ನೀನು=you | T ಈಗಷ್ಟೇ=just | O ಇನ್ನೊಂದು=other:ಇನ್ನೊಂದು ರೆಸ್ಟೋರೆಂಟ್=restaurant | V ತೆರೆದಿದ್ದೀಯ=open+PERFECT !
  questions:
    - ಕನಸು ಕಾಣುವಾಗ ಟಾಮ್ ಏನು ಮಾಡುತ್ತಿದ್ದಾನೆ? | ಆಲೂಗಡ್ಡೆಯ ಸಿಪ್ಪೆ ಸುಲಿಯುತ್ತಿದ್ದಾನೆ. | ಪಾತ್ರೆ ತೊಳೆಯುತ್ತಿದ್ದಾನೆ. | ಬ್ರೆಡ್ ಮಾಡುತ್ತಿದ್ದಾನೆ.
    - ದ್ವೀಪಕ್ಕೆ ಹೋಗಿದ್ದರೆ ಟಾಮ್ ಏನು ಮಾಡುತ್ತಿದ್ದನು? | ಜನರಿಗೆ ಅಡುಗೆ ಮಾಡುತ್ತಿದ್ದನು. | ಕಡಲತೀರದಲ್ಲಿ ಮಲಗುತ್ತಿದ್ದನು. | ಮನೆ ಕಟ್ಟುತ್ತಿದ್ದನು.

regrets:
  title: ಪಶ್ಚಾತ್ತಾಪ
  patterns:
    unreal-past:
      name: ಹಿಂದೆ ಬೇರೆ ರೀತಿ ನಡೆದಿದ್ದರೆ ಎಂದು ಕಲ್ಪಿಸುವುದು
      shape: S V+ಇದ್ದರೆ S V+ಉತ್ತಿತ್ತು
      notes: unreal-past-with(-ಇದ್ದರೆ) unreal-result-with(-ಉತ್ತಿತ್ತು)
      forms:
        - ಹೊರಡು → ಹೊರಟಿದ್ದರೆ
        - ಬರು → ಬರದಿದ್ದರೆ
        - ಸಿಗು → ಸಿಗುತ್ತಿತ್ತು, ಸಿಗುತ್ತಿರಲಿಲ್ಲ
    past-mistakes:
      name: ಏನು ಮಾಡಬೇಕಿತ್ತು
      shape:
        - S O V+ಬೇಕಿತ್ತು
        - S O V+ಬಾರದಿತ್ತು
      notes: should-have-with(-ಬೇಕಿತ್ತು) negation-with(-ಬಾರದಿತ್ತು)
      forms:
        - ಓದಬೇಕು → ಓದಬೇಕಿತ್ತು
        - ಮಾಡಬಾರದು → ಮಾಡಬಾರದಿತ್ತು
  sentences:
    unreal-past.1:
      say: S2 [ ನಾನು=i ] | T2 ಬೇಗ=early | V2 ಹೊರಟಿದ್ದರೆ=leave+PERFECT+if@unreal-past-with(-ಇದ್ದರೆ) | E [ ನನಗೆ=i+DATIVE ] | S ರೈಲು=train | V ಸಿಗುತ್ತಿತ್ತು=catch-transport:ಸಿಗು+CONDITIONAL .
      also: (S2 T2) V2 (E S) V
      not: ಸಿಗುತ್ತಿತ್ತು > ಸಿಕ್ಕಿತು / ಸಿಕ್ಕಿದೆ / ಸಿಗುತ್ತಿದೆ @unreal-result-with(-ಉತ್ತಿತ್ತು)
    unreal-past.2:
      say: S2 [ ನೀನು=you ] | O2 ಪಾಕವಿಧಾನವನ್ನು=recipe+ACCUSATIVE | V2 ಅನುಸರಿಸಿದ್ದರೆ=follow:ಅನುಸರಿಸು+PERFECT+if@unreal-past-with(-ಇದ್ದರೆ) | S ಪ್ಯಾನ್‌ಕೇಕ್‌ಗಳು=pancake+PLURAL | V ಸುಟ್ಟುಹೋಗುತ್ತಿರಲಿಲ್ಲ=burn-intransitive+not+CONDITIONAL .
      also: O2 S2 V2 S V
      not: ಸುಟ್ಟುಹೋಗುತ್ತಿರಲಿಲ್ಲ > ಸುಟ್ಟುಹೋಗಲಿಲ್ಲ / ಸುಟ್ಟುಹೋಗಿಲ್ಲ / ಸುಟ್ಟುಹೋಗುತ್ತಿಲ್ಲ @unreal-result-with(-ಉತ್ತಿರಲಿಲ್ಲ)
    unreal-past.3:
      say: O2 ಬೇರೆ=other ಮಾರ್ಗವನ್ನು=route+ACCUSATIVE | V2 ಆರಿಸಿದ್ದರೆ=choose+PERFECT+if@unreal-past-with(-ಇದ್ದರೆ) | S [ ನಾವು=we ] | T [ ಇನ್ನೂ=more:ಇನ್ನೂ ] ಬೇಗ=early>soon | V ತಲುಪುತ್ತಿದ್ದೆವು=arrive+CONDITIONAL .
      also:
        - S O2 V2 T V
        - O2 S V2 T V / O2 V2 T S V
    unreal-past.4:
      say: S2 ಹೆಲಿಕಾಪ್ಟರ್=helicopter | V2 ಬರದಿದ್ದರೆ=come+not+if@unreal-past-with(-ಅದಿದ್ದರೆ) | S ನಾವಿಕರು=sailor+PLURAL | V ಮುಳುಗಿಹೋಗುತ್ತಿದ್ದರು=drown+CONDITIONAL@compound-verb-nuance(ಹೋಗು) .
      also: S S2 V2 V
      not: ಬರದಿದ್ದರೆ > ಬರಲಿಲ್ಲ / ಬಂದಿಲ್ಲರೆ / ಬರದ @unreal-past-with(-ಅದಿದ್ದರೆ)
    unreal-past.5:
      say: S2 ಉದ್ಯೋಗದಾತರು=employer | O2 ಹೆಚ್ಚು=more ಸಂಬಳ=salary | V2 ಕೊಟ್ಟಿದ್ದರೆ=give+PERFECT+if>pay+if@unreal-past-with(-ಇದ್ದರೆ) | S [ ಅವಳು=she ] | V ರಾಜೀನಾಮೆ_ಕೊಡುತ್ತಿದ್ದಳೇ=resign+CONDITIONAL+QUESTION ?
      also:
        - S S2 O2 V2 V
        - ಉದ್ಯೋಗದಾತರು ಸಂಬಳ ಹೆಚ್ಚು ಕೊಟ್ಟಿದ್ದರೆ ಅವಳು ರಾಜೀನಾಮೆ ಕೊಡುತ್ತಿದ್ದಳೇ?
    past-mistakes.1:
      say: S [ ನಾನು=i ] | O ಒಪ್ಪಂದವನ್ನು=contract+ACCUSATIVE | M ಹೆಚ್ಚು=more ಎಚ್ಚರಿಕೆಯಿಂದ=carefully | V ಓದಬೇಕಿತ್ತು=read+should+PAST@should-have-with(-ಬೇಕಿತ್ತು) .
      also: (S O M) V
      not: ಓದಬೇಕಿತ್ತು > ಓದಿದಬೇಕು / ಓದಿ ಬೇಕು @should-have-with(-ಬೇಕಿತ್ತು) / ಓದಬೇಕಿದ್ದೆ @word-never-changes(-ಬೇಕಿತ್ತು)
    past-mistakes.2:
      say: O2 ಈ=this ಔಷಧಿಯನ್ನು=medication+ACCUSATIVE | V2 ತೆಗೆದುಕೊಳ್ಳುವ=take-medicine+PARTICIPLE | L2 ಮೊದಲು=before | S [ ನೀವು=you:ನೀವು ] | O ವೈದ್ಯರ=doctor+GENITIVE | V ಸಲಹೆ_ಪಡೆಯಬೇಕಿತ್ತು=consult+should+PAST@should-have-with(-ಬೇಕಿತ್ತು) .
      also: (S O2) V2 L2 O V
    past-mistakes.3:
      say: S [ ನಾವು=we ] | O [ ನಮ್ಮ=our ] ಉಳಿತಾಯವನ್ನೆಲ್ಲಾ=savings+all | M ಪೀಠೋಪಕರಣಗಳಿಗೆ=furniture+for | V ಖರ್ಚು_ಮಾಡಬಾರದಿತ್ತು=spend+should+not+PAST@should-have-with(-ಬಾರದಿತ್ತು) .
      also: (S O M) V
      not: ಖರ್ಚು_ಮಾಡಬಾರದಿತ್ತು > ಖರ್ಚು_ಮಾಡಬೇಕಿತ್ತು ಇಲ್ಲ / ಇಲ್ಲ ಖರ್ಚು_ಮಾಡಬೇಕಿತ್ತು @negation-with(-ಬಾರದಿತ್ತು) / ಖರ್ಚು_ಮಾಡಬಾರದಿದ್ದೆವು @word-never-changes(-ಬಾರದಿತ್ತು)
    past-mistakes.4:
      say: S ತಯಾರಕರು=manufacturer | M ದೋಷಪೂರಿತ=faulty ಕೇಬಲ್‌ಗಳ=cable+PLURAL+GENITIVE ಬಗ್ಗೆ=about | O ಗ್ರಾಹಕರನ್ನು=customer+PLURAL+ACCUSATIVE | V ಎಚ್ಚರಿಸಬೇಕಿತ್ತು=warn+should+PAST@should-have-with(-ಬೇಕಿತ್ತು) .
      also: (S M O) V
      not: ಎಚ್ಚರಿಸಬೇಕಿತ್ತು > ಎಚ್ಚರಿಸಬೇಕಿದ್ದರು / ಎಚ್ಚರಿಸಬೇಕಿದ್ದನು @word-never-changes(-ಬೇಕಿತ್ತು) / ಎಚ್ಚರಿಸಿದಬೇಕು @should-have-with(-ಬೇಕಿತ್ತು)
    past-mistakes.5:
      say: O ಅವರ=her:ಅವರ ಟೀಕೆಗೆ=criticism+to | S [ ನಾನು=i ] | M ಹೆಚ್ಚು=more ಶಾಂತವಾಗಿ=calmly | V ಪ್ರತಿಕ್ರಿಯಿಸಬೇಕಿತ್ತೇ=respond+should+PAST+QUESTION@should-have-with(-ಬೇಕಿತ್ತು) ?
      also: (S O M) V
    story.1:
      say: S2 ಸಿಲ್ವಾ_ಅವರು=mr-silva | P2 ದೀರ್ಘ=long:ದೀರ್ಘ ಪ್ರವಾಸದಿಂದ=trip+from | V2 ಹಿಂತಿರುಗಿದಾಗ=return+when-link | P ಅವರ=his:ಅವರ ತೋಟದ=garden+GENITIVE ತುಂಬಾ=full | S ಕಳೆ=weed | V ಬೆಳೆದಿರುತ್ತದೆ=grow+PERFECT .
    story.2:
      say: X ಕ್ಷಮಿಸಿ=sorry , | S ನಾನು=i | O ನಿಮ್ಮ=your:ನಿಮ್ಮ ತೋಟವನ್ನು=garden+ACCUSATIVE | V ನಿರ್ಲಕ್ಷಿಸಬಾರದಿತ್ತು=neglect+should+not+PAST .
    story.3:
      say: T ಆಗ=then:ಆಗ | E ಅವರಿಗೆ=they+DATIVE | P ಪೊದೆಬೇಲಿಯ=hedge+GENITIVE ಹಿಂದೆ=behind | S ಒಂದು=INDEFINITE ಭಾರೀ=enormous:ಭಾರೀ ಕುಂಬಳಕಾಯಿ=pumpkin | V ಸಿಗುತ್ತದೆ=find>discover .
    story.4:
      say: S2 ನಾನು=i | P2 ಇಲ್ಲಿ=here | V2 ಇದ್ದಿದ್ದರೆ=be+if | M ಕಳೆಯ=weed+GENITIVE ಜೊತೆ=with | O ಈ=this ಬಳ್ಳಿಯನ್ನೂ=plant:ಬಳ್ಳಿ+also | V ಕಿತ್ತುಹಾಕುತ್ತಿದ್ದೆ=remove:ಕಿತ್ತುಹಾಕು+CONDITIONAL .
    story.5:
      say: S ಕುಂಬಳಕಾಯಿ=pumpkin | O ಬಹುಮಾನ=prize | V ಗೆಲ್ಲುತ್ತದೆ=win , | T2 ಈಗ=now | S2 ಒಮರ್=omar | O2 ತನ್ನನ್ನು=self+ACCUSATIVE | C2 ತೋಟಗಾರ=gardener ಎಂದು=QUOTATIVE | M2 ಹೆಮ್ಮೆಯಿಂದ=proudly | V2 ಕರೆದುಕೊಳ್ಳುತ್ತಾನೆ=call-name+REFLEXIVE .
      clauses: 2=main
  questions:
    - ಕುಂಬಳಕಾಯಿ ಎಲ್ಲಿ ಬೆಳೆದಿದೆ? | ಪೊದೆಬೇಲಿಯ ಹಿಂದೆ. | ಗೇಟಿನ ಪಕ್ಕದಲ್ಲಿ. | ಬೆಂಚಿನ ಕೆಳಗೆ.
    - ಕುಂಬಳ ಬಳ್ಳಿ ಏಕೆ ಉಳಿಯಿತು? | ಒಮರ್ ತೋಟವನ್ನು ನಿರ್ಲಕ್ಷಿಸಿದನು. | ಒಮರ್ ದಿನವೂ ನೀರು ಹಾಕಿದನು. | ಸಿಲ್ವಾ ಅವರು ಅದನ್ನು ಮುಚ್ಚಿಟ್ಟರು.

getting-things-done:
  title: ಕೆಲಸ ಮಾಡಿಸುವುದು
  patterns:
    having-things-done:
      name: ಬೇರೆಯವರಿಂದ ಕೆಲಸ ಮಾಡಿಸುವುದು
      shape: S O V+ಇಸು
      notes: have-done-with(-ಇಸು)
      forms:
        - ಮಾಡು → ಮಾಡಿಸು
        - ಹಚ್ಚು → ಹಚ್ಚಿಸು
        - ಹಾಕು → ಹಾಕಿಸು
    making-and-letting:
      name: ಮಾಡುವಂತೆ ಮಾಡುವುದು ಅಥವಾ ಮಾಡಲು ಬಿಡುವುದು
      shape:
        - S … V+ಉವಂತೆ ಮಾಡು
        - S R V+ಅಲು ಬಿಡು
      notes: causative-with(-ಅಂತೆ_ಮಾಡು) permission-with(-ಅಲು_ಬಿಡು)
  sentences:
    having-things-done.1:
      say: S [ ನಾನು=i ] | P ಮಾರುಕಟ್ಟೆಯ=market+GENITIVE ಹತ್ತಿರದ=near ಅಂಗಡಿಯಲ್ಲಿ=store+at | O [ ನನ್ನ=my ] ಲ್ಯಾಪ್‌ಟಾಪನ್ನು=laptop+ACCUSATIVE | V ರಿಪೇರಿ_ಮಾಡಿಸಿದೆ=repair+CAUSATIVE+PAST@have-done-with(-ಇಸು) .
      also: (S P O) V
      not: ರಿಪೇರಿ_ಮಾಡಿಸಿದೆ > ರಿಪೇರಿ_ಆದೆ / ರಿಪೇರಿ_ಮಾಡಿದ ಹೊಂದಿದೆ / ರಿಪೇರಿ_ಆಯಿತು @have-done-with(-ಇಸು)
    having-things-done.2:
      say: S [ ನಾವು=we ] | T ಮುಂದಿನ=next ವಾರ=week | O ಅಡುಗೆಮನೆಯ=kitchen+GENITIVE ಚಾವಣಿಗೆ=ceiling+DATIVE | V ಬಣ್ಣ_ಹಚ್ಚಿಸುತ್ತಿದ್ದೇವೆ=paint:ಬಣ್ಣ_ಹಚ್ಚು+CAUSATIVE@have-done-with(-ಇಸು) .
      also: (S T O) V
    having-things-done.3:
      say: O [ ನನ್ನ=my ] ಪದವಿಪತ್ರವನ್ನು=diploma+ACCUSATIVE | S [ ನಾನು=i ] | P ಎಲ್ಲಿ=where | M ಇಂಗ್ಲಿಷಿಗೆ=english+to | V ಅನುವಾದ_ಮಾಡಿಸಬಹುದು=translate:ಅನುವಾದ_ಮಾಡು+CAUSATIVE+can@have-done-with(-ಇಸು) ?
      also: (O S P M) V
    having-things-done.4:
      say: S [ ನೀವು=you:ನೀವು ] | T ಚಳಿಗಾಲದ=winter+GENITIVE ಮೊದಲು=before | O [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ಚಿಮಣಿಯನ್ನು=chimney+ACCUSATIVE | V ಸ್ವಚ್ಛ_ಮಾಡಿಸಬೇಕು=clean-verb:ಸ್ವಚ್ಛ_ಮಾಡು+CAUSATIVE+should@have-done-with(-ಇಸು) .
      also: (S T O) V
      not: ಸ್ವಚ್ಛ_ಮಾಡಿಸಬೇಕು > ಸ್ವಚ್ಛ_ಆಗಬೇಕು / ಸ್ವಚ್ಛ_ಮಾಡಿದ ಹೊಂದಬೇಕು / ಸ್ವಚ್ಛ_ಇರಬೇಕು @have-done-with(-ಇಸು)
    having-things-done.5:
      say: S ನೊವಾಕ್_ಅವರು=ms-novak | M ಸಮ್ಮೇಳನಕ್ಕಾಗಿ=conference+for | O ಹೊಸ=new ಕರಪತ್ರಗಳನ್ನು=brochure+PLURAL+ACCUSATIVE | V ಅಚ್ಚು_ಹಾಕಿಸಿದರು=print:ಅಚ್ಚು_ಹಾಕು+CAUSATIVE+PAST@have-done-with(-ಇಸು) .
      also: (S M O) V
      not: ಅಚ್ಚು_ಹಾಕಿಸಿದರು > ಅಚ್ಚಾದರು / ಅಚ್ಚು_ಹಾಕಿದ ಹೊಂದಿದರು / ಅಚ್ಚಾಯಿತು @have-done-with(-ಇಸು)
    making-and-letting.1:
      say: S ಗ್ರಾಹಕರು=client | S2 ನಾವು=we | O2 ವಿನ್ಯಾಸವನ್ನು=design+ACCUSATIVE | T2 ಮೂರು=three ಸಲ=time-occasion | V2 ಬದಲಿಸುವಂತೆ=change+so-that@causative-with(-ಅಂತೆ_ಮಾಡು) | V ಮಾಡಿದರು=make+PAST>CAUSATIVE .
      clauses: 2=O
      also: (S (S2 O2 T2)-V2) V
      not: ಬದಲಿಸುವಂತೆ > ಬದಲಿಸು / ಬದಲಿಸುವ / ಬದಲಿಸಿದೆವು @causative-with(-ಅಂತೆ_ಮಾಡು)
    making-and-letting.2:
      say: S [ ನನ್ನ=my ] ಮನೆಯೊಡತಿ=landlady | R@receiver-before-verb [ ನನಗೆ=i+DATIVE ] | O@object-before-verb ಸೈಕಲನ್ನು=bicycle+ACCUSATIVE | P ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ=cellar+in | V ಇಡಲು=keep-store+INFINITIVE | Vb ಬಿಡುತ್ತಾರೆ=let@permission-with(-ಅಲು_ಬಿಡು) .
      also:
        - (S R O P) V Vb / (O P) V (S R) Vb
        - ಮನೆಯೊಡತಿ ನನಗೆ ನನ್ನ ಸೈಕಲನ್ನು ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ ಇಡಲು ಬಿಡುತ್ತಾರೆ.
        - ಮನೆಯೊಡತಿ ನನಗೆ ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ ನನ್ನ ಸೈಕಲನ್ನು ಇಡಲು ಬಿಡುತ್ತಾರೆ.
        - ನನ್ನ ಸೈಕಲನ್ನು ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ ಇಡಲು ಮನೆಯೊಡತಿ ನನಗೆ ಬಿಡುತ್ತಾರೆ.
        - S (O P) V R Vb / R (O P) V S Vb
      not: ಇಡಲು > ಇಡು / ಇಡುತ್ತೇನೆ / ಇಡುವ @verb-form-before(ಬಿಡು,INFINITIVE)
    making-and-letting.3:
      say: S ಈ=this ರಾಗ=melody | R@receiver-before-verb [ ನನಗೆ=i+DATIVE ] | T ಯಾವಾಗಲೂ=always | O@object-before-verb [ ನನ್ನ=my ] ಹೆಂಡತಿಯನ್ನು=wife+ACCUSATIVE | V ನೆನಪಿಸುತ್ತದೆ=remember:ನೆನಪಿಸು+CAUSATIVE>think+CAUSATIVE@causative-with(-ಇಸು) .
      also: (S R T O) V
    making-and-letting.4:
      say: X [ ದಯವಿಟ್ಟು=please ] | R@receiver-before-verb [ ನಿನ್ನ=your ] ನಾಯಿಗೆ=dog+DATIVE | O@object-before-verb ಜಮಖಾನೆಯನ್ನು=rug+ACCUSATIVE | V ಅಗಿಯಲು=chew+INFINITIVE | Vb ಬಿಡಬೇಡ=let+not+IMPERATIVE@permission-with(-ಅಲು_ಬಿಡು) .
      also: (X R O-V) Vb / R O V Vb , X / X O R V Vb
    making-and-letting.5:
      say: T ನಿನ್ನೆ=yesterday | S ಸಾರಾ=sara ಮತ್ತು=and ಒಮರ್=omar | R@receiver-before-verb [ ತಮ್ಮ=their:ತಮ್ಮ ] ಮಗಳಿಗೆ=daughter+DATIVE | O@object-before-verb ಕೇಕನ್ನು=cake+ACCUSATIVE | V ಅಲಂಕರಿಸಲು=decorate+INFINITIVE | Vb ಬಿಟ್ಟರು=let+PAST@permission-with(-ಅಲು_ಬಿಡು) .
      also:
        - (T S R O-V) Vb
        - (T S) O R V Vb
        - ನಿನ್ನೆ ಒಮರ್ ಮತ್ತು ಸಾರಾ ತಮ್ಮ ಮಗಳಿಗೆ ಕೇಕನ್ನು ಅಲಂಕರಿಸಲು ಬಿಟ್ಟರು.
        - ಒಮರ್ ಮತ್ತು ಸಾರಾ ನಿನ್ನೆ ತಮ್ಮ ಮಗಳಿಗೆ ಕೇಕನ್ನು ಅಲಂಕರಿಸಲು ಬಿಟ್ಟರು.
      not: ಅಲಂಕರಿಸಲು > ಅಲಂಕರಿಸು / ಅಲಂಕರಿಸಿದಳು / ಅಲಂಕರಿಸುವ @verb-form-before(ಬಿಡು,INFINITIVE)
    story.1:
      say: M ಶಾಲೆಯ=school+GENITIVE ಸಂಗೀತ_ಕಛೇರಿಗಾಗಿ=concert+for | S ಒಮರ್=omar | O ತನ್ನ=his:ತನ್ನ ಏಕೈಕ=only-adj ಸೂಟನ್ನು=suit+ACCUSATIVE | V ಸ್ವಚ್ಛ_ಮಾಡಿಸುತ್ತಾನೆ=clean-verb:ಸ್ವಚ್ಛ_ಮಾಡು+CAUSATIVE .
    story.2:
      say: V2 ಹೊರಡುವ=leave+PARTICIPLE | L2 ಮೊದಲು=before | S ಅವನು=he | R@receiver-before-verb ಮಗಳಿಗೆ=daughter+DATIVE | P3 ತನ್ನ=his:ತನ್ನ ಮಡಿಲಲ್ಲಿ=lap+in | V3 ಕುಳಿತು=sit+CONVERB | O@object-before-verb ಚೆರ್ರಿ=cherry | V ತಿನ್ನಲು=eat+INFINITIVE | Vb ಬಿಡುತ್ತಾನೆ=let .
    story.3:
      say: P ಅವನ=his ಕೋಟಿನ=coat+GENITIVE>jacket ಮೇಲೆ=on | S ಕೆಂಪು=red ಕಲೆ=stain | V ಕಾಣಿಸಿಕೊಳ್ಳುತ್ತದೆ=appear , | S2 ಸಾರಾ=sara | O2 ಅವನನ್ನು=he+ACCUSATIVE | M2 ಅಲುಗಾಡದಂತೆ=move:ಅಲುಗಾಡು+not+so-that>still-motionless | V2 ನಿಲ್ಲಿಸುತ್ತಾಳೆ=stand+CAUSATIVE .
      clauses: 2=main
    story.4:
      say: S ಅವಳು=she | M ಶಾಂತವಾಗಿ=calmly | P ಕಲೆಯ=stain+GENITIVE ಮೇಲೆ=over | O ಒಂದು=INDEFINITE ಟುಲಿಪ್=tulip ಹೂವನ್ನು=flower+ACCUSATIVE | V ಸಿಕ್ಕಿಸುತ್ತಾಳೆ=pin-verb .
    story.5:
      say: S2 ಅವನು=he | T2 ಎಂದೂ=never | C2 ಇಷ್ಟು=so-degree:ಇಷ್ಟು ಸೊಗಸಾಗಿ=elegant | V2 ಕಂಡಿರಲಿಲ್ಲ=look-seem+not+PAST_PERFECT | L2 ಎಂದು=that-clause | P ಸಂಗೀತ_ಕಛೇರಿಯಲ್ಲಿ=concert+at | S ಸಹೋದ್ಯೋಗಿಗಳು=colleague+PLURAL | V ಹೇಳುತ್ತಾರೆ=say .
      clauses: 2=O
  questions:
    - ಕಲೆ ಯಾವುದರಿಂದ ಆಗುತ್ತದೆ? | ಚೆರ್ರಿಯಿಂದ. | ಟೊಮೆಟೊ ಸೂಪಿನಿಂದ. | ಕೆಂಪು ಪೇಂಟಿನಿಂದ.
    - ಸಾರಾ ಸಮಸ್ಯೆಯನ್ನು ಹೇಗೆ ಬಗೆಹರಿಸುತ್ತಾಳೆ? | ಕಲೆಯನ್ನು ಮರೆಮಾಡುತ್ತಾಳೆ. | ಕೋಟನ್ನು ಒಗೆಯುತ್ತಾಳೆ. | ಬೇರೆಯವರ ಸೂಟನ್ನು ತರುತ್ತಾಳೆ.

cause-and-effect:
  title: ಕಾರಣ ಮತ್ತು ಪರಿಣಾಮ
  patterns:
    degree-and-result:
      name: ಪರಿಣಾಮ ಎಷ್ಟು ತೀವ್ರ ಎಂದು ಹೇಳುವುದು
      shape: S ಎಷ್ಟು C ಎಂದರೆ , … V
      notes: degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) fixed-pair(ಎಷ್ಟು,ಎಂದರೆ)
    growing-together:
      name: ಒಟ್ಟಿಗೆ ಬದಲಾಗುವ ಎರಡು ವಿಷಯಗಳು
      shape:
        - S V+ದಷ್ಟೂ … V
        - S V+ದಂತೆ … V
      notes: in-step-with(-ಅಷ್ಟೂ) in-step-with(-ಅಂತೆ)
      forms:
        - ಮಾಡು → ಮಾಡಿದಷ್ಟೂ
        - ಮುಂದುವರಿ → ಮುಂದುವರಿದಂತೆ
  sentences:
    degree-and-result.1:
      say: S ಸೂಪ್=soup | C ಎಷ್ಟು=so-degree:ಎಷ್ಟು@degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) ಉಪ್ಪಾಗಿತ್ತು=salty+be+PAST | L2 ಎಂದರೆ=say+if>that-clause , | E2 ಯಾರಿಗೂ=nobody:ಯಾರೂ+DATIVE | O2 [ ಅದನ್ನು=it+ACCUSATIVE ] | V2 ತಿನ್ನಲು=eat+INFINITIVE | V2b ಆಗಲಿಲ್ಲ=can:ಆಗು+not+PAST .
      also: S C L2 , O2 (E2 V2) V2b
      not: ಎಂದರೆ > ಎಂಬ / ಆಗಿ / ಆದರೆ @fixed-pair(ಎಷ್ಟು,ಎಂದರೆ)
    degree-and-result.2:
      say: S ಮಂಜು=fog | C ಎಷ್ಟು=so-degree:ಎಷ್ಟು@degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) ದಟ್ಟವಾಗಿತ್ತು=dense+be+PAST | L2 ಎಂದರೆ=say+if>that-clause , | E2 [ ನಮಗೆ=we+DATIVE ] | S2 ಸೇತುವೆ=bridge | V2 ಕಾಣಿಸಲಿಲ್ಲ=see:ಕಾಣಿಸು+not+PAST .
      also: S C L2 , S2 E2 V2
      not: ಎಷ್ಟು > ಹಾಗಾಗಿ / ಯಾವ / ಏಕೆ @fixed-pair(ಎಷ್ಟು,ಎಂದರೆ)
    degree-and-result.3:
      say: S [ ಅವರು=she:ಅವರು ] | M ಎಷ್ಟು=so-degree:ಎಷ್ಟು@degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) ಆತ್ಮವಿಶ್ವಾಸದಿಂದ=confidently | V ಮಾತನಾಡಿದರು=speak+PAST | L2 ಎಂದರೆ=say+if>that-clause , | S2 ಹೂಡಿಕೆದಾರರು=investor+PLURAL | O2 ಪ್ರತಿ=every ಮಾತನ್ನೂ=word:ಮಾತು+ACCUSATIVE | V2 ನಂಬಿದರು=believe+PAST .
      also: (S M) V L2 , (S2 O2) V2
    degree-and-result.4:
      say: T ಆ=that ದಿನ=day | M ಎಷ್ಟು=such:ಎಷ್ಟು@degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) | V ಸುಸ್ತಾಗಿತ್ತು=tired+be+PAST>exhausting+be | L2 ಎಂದರೆ=say+if>that-clause , | S2 [ ನಾನು=i ] | T2 ರಾತ್ರಿಯ_ಊಟದ=dinner+GENITIVE ಸಮಯದಲ್ಲೇ=during+EMPHASIS | V2 ನಿದ್ದೆಹೋದೆ=fall-asleep+PAST .
      also: T M V L2 , T2 S2 V2
    degree-and-result.5:
      say: S ಎಷ್ಟೊಂದು=so-degree:ಎಷ್ಟು+many@degree-result-with(ಎಷ್ಟು_…_ಎಂದರೆ) ಅಭ್ಯರ್ಥಿಗಳು=candidate+PLURAL | V ಇದ್ದರು=exist+PAST | L2 ಎಂದರೆ=say+if>that-clause , | S2 ಸಂದರ್ಶನಗಳು=job-interview+PLURAL | T2 ವಾರವಿಡೀ=week+all | V2 ನಡೆದವು=last-verb:ನಡೆ+PAST .
      also:
        - S V L2 , T2 S2 V2
        - ಅಭ್ಯರ್ಥಿಗಳು ಎಷ್ಟೊಂದು ಇದ್ದರು ಎಂದರೆ, ಸಂದರ್ಶನಗಳು ವಾರವಿಡೀ ನಡೆದವು.
        - ಅಭ್ಯರ್ಥಿಗಳು ಎಷ್ಟೊಂದು ಇದ್ದರು ಎಂದರೆ, ವಾರವಿಡೀ ಸಂದರ್ಶನಗಳು ನಡೆದವು.
      not: ಎಂದರೆ > ಎಂಬ / ಅದು / ಆದರೆ @fixed-pair(ಎಷ್ಟೊಂದು,ಎಂದರೆ)
    growing-together.1:
      say: M2 [ ಹೆಚ್ಚು=more ] | V2 ಅಭ್ಯಾಸ_ಮಾಡಿದಷ್ಟೂ=practice-verb+as@in-step-with(-ಅಷ್ಟೂ) | S [ ನಾನು=i ] | M ಹೆಚ್ಚು=more ಆತ್ಮವಿಶ್ವಾಸದಿಂದ=confidently | V ಮಾತನಾಡುತ್ತೇನೆ=speak .
      also: (S M2 V2 M / M2 V2 M S) V
      not: ಅಭ್ಯಾಸ_ಮಾಡಿದಷ್ಟೂ > ಅಭ್ಯಾಸ_ಮಾಡು / ಅಭ್ಯಾಸ_ಮಾಡುವುದು / ಅಭ್ಯಾಸ_ಮಾಡಲಷ್ಟೂ @in-step-with(ಮಾಡಿದಷ್ಟೂ)
    growing-together.2:
      say: S2 ಸಾಲ=loan | C2 ದೊಡ್ಡದಾದಷ್ಟೂ=big+become+as@in-step-with(-ಅಷ್ಟೂ) | S ಮಾಸಿಕ=monthly ಕಂತು=payment:ಕಂತು | V ಹೆಚ್ಚಾಗುತ್ತದೆ=more+become>high .
      also: S S2 C2 V
    growing-together.3:
      say: S2 [ ನೀವು=you:ನೀವು ] | O2 ಕಣ್ಣುಗಳನ್ನು=eye+PLURAL+ACCUSATIVE | V2 ಉಜ್ಜಿದಷ್ಟೂ=rub+as@in-step-with(-ಅಷ್ಟೂ) | S ತುರಿಕೆ=itch:ತುರಿಕೆ | V ಹೆಚ್ಚಾಗುತ್ತದೆ=more+become .
      also: O2 S2 V2 S V
      not: ಉಜ್ಜಿದಷ್ಟೂ > ಉಜ್ಜು / ಉಜ್ಜುವುದನ್ನು / ಉಜ್ಜಲಷ್ಟೂ @in-step-with(ಉಜ್ಜಿದಷ್ಟೂ)
    growing-together.4:
      say: S2 [ ನಾವು=we ] | O2 ಪ್ಲಾಸ್ಟಿಕ್=plastic | M2 ಕಡಿಮೆ=less | V2 ಬಳಸಿದಷ್ಟೂ=use+as@in-step-with(-ಅಷ್ಟೂ) | O ಪರಿಸರಕ್ಕೆ=environment+DATIVE | M ಕಡಿಮೆ=less | V ಹಾನಿ_ಮಾಡುತ್ತೇವೆ=harm-verb .
      also: (S2 (O2 M2)-V2) O M V
    growing-together.5:
      say: S2 ಬರಗಾಲ=drought | V2 ಮುಂದುವರಿದಂತೆ=last-verb:ಮುಂದುವರಿ+as@in-step-with(-ಅಂತೆ) | S ಗೋಧಿ=wheat | C [ ಹೆಚ್ಚು=more ] ದುಬಾರಿಯಾಯಿತು=expensive+become+PAST .
      also: S S2 V2 C
      not: ಮುಂದುವರಿದಂತೆ > ಮುಂದುವರಿ / ಮುಂದುವರಿಯುವುದನ್ನು / ಮುಂದುವರಿಯುತ್ತದೆ @in-step-with(-ಅಂತೆ)
    story.1:
      say: S ಸಿಲ್ವಾ_ಅವರ=mr-silva+GENITIVE ಬೆಕ್ಕು=cat | P ಪೈನ್_ಮರದ=pine-tree+GENITIVE ಮೇಲೆ=on | E2 ಯಾರ=nobody:ಯಾರೂ+GENITIVE ಕೈಗೂ=hand+to | V2 ಎಟುಕದಷ್ಟು=reach:ಎಟುಕು+not+so-degree | Pb ಎತ್ತರಕ್ಕೆ=high-adv | V ಹತ್ತುತ್ತದೆ=climb .
    story.2:
      say: S2 ನೆರೆಯವರು=neighbor | M2 ಜೋರಾಗಿ=loudly | V2 ಕೂಗಿದಷ್ಟೂ=shout+as | S ಅದು=it | P ಕೊಂಬೆಯ=branch+GENITIVE ಮೇಲೆ=on | M ಇನ್ನಷ್ಟು=more:ಇನ್ನಷ್ಟು ದೂರ=far | V ತೆವಳುತ್ತದೆ=crawl .
    story.3:
      say: S ಲಿಯೋ=leo | O ಮರ=tree | V ಹತ್ತುತ್ತಾನೆ=climb , | L2 ಆದರೆ=but | V3 ಅಲುಗಾಡಲೂ=move:ಅಲುಗಾಡು+even ಆಗದಷ್ಟು=can:ಆಗು+not+so-degree | V2 ಹೆದರುತ್ತಾನೆ=fear-verb>scared .
      clauses: 2=main 3=under-2
    story.4:
      say: S ಬೆಕ್ಕು=cat | V2 ಆಕಳಿಸಿ=yawn+CONVERB , | O3 ಅವನನ್ನು=he+ACCUSATIVE | V3 ದಾಟಿಕೊಂಡು=cross+CONVERB>step-verb+over | M ಊಟಕ್ಕೆ=meal+for>dinner | V ಇಳಿದುಬರುತ್ತದೆ=descend+come .
    story.5:
      say: S ಸಿಲ್ವಾ_ಅವರು=mr-silva | O2 ಏಣಿ=ladder | V2 ತಂದು=bring+CONVERB , | R3 ಯಾವ=any:ಯಾವ ಪತ್ರಕರ್ತರಿಗೂ=journalist+to | V3 ಹೇಳುವುದಿಲ್ಲ=tell+not | L3 ಎಂದು=that-clause | V ಮಾತು_ಕೊಡುತ್ತಾರೆ=promise .
      clauses: 3=O
  questions:
    - ಲಿಯೋಗೆ ಅಲುಗಾಡಲು ಏಕೆ ಆಗುವುದಿಲ್ಲ? | ಅವನು ಹೆದರಿದ್ದಾನೆ. | ಅವನಿಗೆ ಪೆಟ್ಟಾಗಿದೆ. | ಅವನ ಕೋಟು ಸಿಕ್ಕಿಕೊಂಡಿದೆ.
    - ಕೊನೆಗೆ ಏಣಿ ಯಾರಿಗೆ ಬೇಕಾಗುತ್ತದೆ? | ಲಿಯೋಗೆ. | ಬೆಕ್ಕಿಗೆ. | ನೆರೆಯವರ ಮಗುವಿಗೆ.

in-what-order:
  title: ಯಾವ ಕ್ರಮದಲ್ಲಿ
  patterns:
    earlier-past:
      name: ಅದಕ್ಕೂ ಮೊದಲು ಏನು ನಡೆದಿತ್ತು
      shape: S V+ಉವಷ್ಟರಲ್ಲಿ S V+ಇತ್ತು
      notes: earlier-past-with(-ಇತ್ತು) verb-agrees
      forms:
        - ಮುಚ್ಚಿತು → ಮುಚ್ಚಿತ್ತು
        - ಮಾಡಿದೆವು → ಮಾಡಿದ್ದೆವು
    time-limits:
      name: ಯಾವಾಗ ಆರಂಭ, ಯಾವಾಗ ಕೊನೆ ಎಂದು ಹೇಳುವುದು
      shape:
        - S V+ದ ಕೂಡಲೇ … V
        - S V+ಉವ ತನಕ … V
      notes: as-soon-as-with(ಕೂಡಲೇ) until-with(ತನಕ)
      forms:
        - ಮುಗಿ → ಮುಗಿದ ಕೂಡಲೇ
        - ಮುಗಿ → ಮುಗಿಯುವ ತನಕ
  sentences:
    earlier-past.1:
      say: S2 ನಾನು=i | V2 ತಲುಪುವಷ್ಟರಲ್ಲಿ=reach+when-link | S ರಾಯಭಾರ_ಕಚೇರಿ=embassy | T [ ಆಗಲೇ=already:ಆಗಲೇ ] | V ಮುಚ್ಚಿತ್ತು=close+PAST_PERFECT@earlier-past-with(-ಇತ್ತು) .
      also: ((S2 S) V2 T / S2 V2 T S) V
      not: ಮುಚ್ಚಿತ್ತು > ಮುಚ್ಚಿದ ಇತ್ತು / ಮುಚ್ಚು ಇತ್ತು @earlier-past-with(ಮುಚ್ಚಿತ್ತು) / ಮುಚ್ಚಿದ್ದವು @verb-agrees
    earlier-past.2:
      say: S2 [ ತಾನು=self>she ] | O2 ಗ್ರಾಹಕರ=client+GENITIVE ಪ್ರಶ್ನೆಯನ್ನು=question+ACCUSATIVE | V2 ತಪ್ಪಾಗಿ_ತಿಳಿದಿದ್ದೆ=misunderstand+PAST_PERFECT@earlier-past-with(-ಇದ್ದೆ) | L2 ಎಂದು=that-clause | E ಮಿಯಾಗೆ=mia+DATIVE | V ಅರಿವಾಯಿತು=realize+PAST .
      clauses: 2=S
      also: (E (S2 O2)-V2-L2) V
    earlier-past.3:
      say: S2 ಪ್ಲಂಬರ್=plumber | V2 ಬರುವಷ್ಟರಲ್ಲಿ=arrive:ಬರು+when-link | S [ ನಾವು=we ] | T [ ಆಗಲೇ=already:ಆಗಲೇ ] | O ಸೋರಿಕೆಯನ್ನು=leak-noun+ACCUSATIVE | V ಸರಿಪಡಿಸಿದ್ದೆವು=fix+PAST_PERFECT@earlier-past-with(-ಇದ್ದೆವು) .
      also: (S2-V2 S O) T V / (S2-V2 S) T O V / S2 V2 T (S O) V
      not: ಸರಿಪಡಿಸಿದ್ದೆವು > ಸರಿಪಡಿಸಿದ ಇದ್ದೆವು @earlier-past-with(ಸರಿಪಡಿಸಿದ್ದೆವು) / ಸರಿಪಡಿಸಿತ್ತು / ಸರಿಪಡಿಸಿದ್ದರು @verb-agrees
    earlier-past.4:
      say: O2 ಜೀವಶಾಸ್ತ್ರ=biology | V2 ಓದಲು=study+INFINITIVE | V2b ಆರಂಭಿಸುವ=start:ಆರಂಭಿಸು+PARTICIPLE | L2 ಮೊದಲು=before | S [ ನೀನು=you ] | T ಎಂದಾದರೂ=ever | O ಸೂಕ್ಷ್ಮದರ್ಶಕವನ್ನು=microscope+ACCUSATIVE | V ಬಳಸಿದ್ದೆಯಾ=use+PAST_PERFECT+QUESTION@earlier-past-with(-ಇದ್ದೆ) ?
      also: (O2 V2 V2b L2 (S T O) / S O2 V2 V2b L2 (T O)) V
    earlier-past.5:
      say: S ಪ್ರಯಾಣಿಕರು=passenger+PLURAL | V ಕೆರಳಿದ್ದರು=furious+be+PAST , | L2 ಏಕೆಂದರೆ=because | S2 [ ಅವರ=their ] ಸಾಮಾನುಗಳು=belongings | V2 ಮಾಯವಾಗಿದ್ದವು=vanish+PAST_PERFECT@earlier-past-with(-ಇದ್ದವು) .
      not: ಮಾಯವಾಗಿದ್ದವು > ಮಾಯವಾದ ಇದ್ದವು @earlier-past-with(ಮಾಯವಾಗಿದ್ದವು) / ಮಾಯವಾಗಿದ್ದರು / ಮಾಯವಾಗಿದ್ದೆವು @verb-agrees
    time-limits.1:
      say: S2 ವಿಚಾರಸಂಕಿರಣ=seminar | V2 ಮುಗಿದ=end-verb+PAST+PARTICIPLE | L2 ಕೂಡಲೇ=as-soon-as@as-soon-as-with(ಕೂಡಲೇ) | S [ ನಾನು=i ] | R [ ನಿನಗೆ=you+DATIVE ] | V ಫೋನ್_ಮಾಡುತ್ತೇನೆ=call .
      also: (S2-V2-L2 S R) V
      not: ಮುಗಿದ > ಮುಗಿಯುವ / ಮುಗಿಯುತ್ತದೆ / ಮುಗಿಯಲು @fixed-pair(-ದ,ಕೂಡಲೇ)
    time-limits.2:
      say: O ಮಿಶ್ರಣವನ್ನು=mixture+ACCUSATIVE | V2 ನುಣ್ಣಗಾಗುವ=smooth+become | L2 ತನಕ=until@until-with(ತನಕ) | M ಮೆಲ್ಲಗೆ=gently | V ಕಲಕು=stir+IMPERATIVE .
      also: (O V2-L2 M) V
      not: ನುಣ್ಣಗಾಗುವ ತನಕ > ತನಕ ನುಣ್ಣಗಾಗುವ @linker-last / ನುಣ್ಣಗಾಗಲು ತನಕ / ನುಣ್ಣಗಾಗುತ್ತದೆ ತನಕ @fixed-pair(-ಉವ,ತನಕ)
    time-limits.3:
      say: S2 ವಾದ್ಯವೃಂದದ_ನಿರ್ದೇಶಕಿ=conductor+FEMININE | V2 ಕಾಣಿಸಿಕೊಂಡ=appear+PAST+PARTICIPLE | L2 ಕೂಡಲೇ=as-soon-as@as-soon-as-with(ಕೂಡಲೇ) | S ಪ್ರೇಕ್ಷಕರು=audience | V ಚಪ್ಪಾಳೆ_ತಟ್ಟಲು=clap+INFINITIVE | Vb ಆರಂಭಿಸಿದರು=begin+PAST .
      also: S S2 V2 L2 V Vb
    time-limits.4:
      say: S2 ಹಣ=money>payment | V2 ಸಿಗುವ=receive:ಸಿಗು+PARTICIPLE | L2 ತನಕ=until@until-with(ತನಕ) | S [ ನಾವು=we ] | O ಯೋಜನೆಯನ್ನು=project+ACCUSATIVE | V ಆರಂಭಿಸಲು=start:ಆರಂಭಿಸು+INFINITIVE | Vb ಸಾಧ್ಯವಿಲ್ಲ=possible+not>can+not .
      also: (S2-V2-L2 S O) V Vb
      not: ಸಿಗುವ > ಸಿಗಲು / ಸಿಗುತ್ತದೆ / ಸಿಕ್ಕಿ @fixed-pair(-ಉವ,ತನಕ)
    time-limits.5:
      say: S2 ಸಿಗ್ನಲ್=traffic-light | V2 ಹಸಿರಾಗುವ=green+become | L2 ತನಕ=until@until-with(ತನಕ) | S ಪಾದಚಾರಿಗಳು=pedestrian+PLURAL | M ತಾಳ್ಮೆಯಿಂದ=patiently | V ಕಾದರು=wait+PAST .
      also: (S2-V2-L2 S M) V
    story.1:
      say: T2 ಮುಂಜಾನೆ=dawn | S2 ಲ್ಯಾಪ್‌ಟಾಪ್=laptop | M2 ಇದ್ದಕ್ಕಿದ್ದಂತೆ=suddenly | V2 ಕೆಟ್ಟುಹೋಗುವ=break-down+PARTICIPLE | L2 ತನಕ=until | S ನೀನಾ=nina | O ತನ್ನ=her:ತನ್ನ ಮಹಾಪ್ರಬಂಧದ=thesis+GENITIVE | V ಕೆಲಸ_ಮಾಡಿದಳು=work+PAST .
    story.2:
      say: S ಅವಳು=she | T ಎಂದೂ=never | O ಬ್ಯಾಕಪ್=backup | V ಮಾಡಿರಲಿಲ್ಲ=make+not+PAST_PERFECT , | L2 ಹಾಗಾಗಿ=so | M2 ಕಣ್ಣೀರಿಡುತ್ತಾ=tear+put+while | R2 ಟಾಮ್‌ಗೆ=tom+to | V2 ಫೋನ್_ಮಾಡಿದಳು=call+PAST .
      clauses: 2=main
    story.3:
      say: O2 ಸುದ್ದಿ=news | V2 ಕೇಳಿದ=hear:ಕೇಳು+PAST+PARTICIPLE | L2 ಕೂಡಲೇ=as-soon-as | S ಅವನು=he | R ಅವಳಿಗೆ=she+to | O ಒಂದು=INDEFINITE ಮುದ್ರಿತ=print+PARTICIPLE ಪ್ರತಿಯನ್ನು=copy+ACCUSATIVE | V ತಂದುಕೊಟ್ಟನು=bring+give+PAST .
    story.4:
      say: T2 ಭಾನುವಾರ=sunday | R2 ಅವನಿಗೆ=he+to | O2 ಕರಡನ್ನು=draft+ACCUSATIVE | V2 ಕಳುಹಿಸಿದ್ದನ್ನು=send+PAST+VERBAL_NOUN | S ಅವಳು=she | V ಮರೆತಿದ್ದಳು=forget+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: E ನನಗೆ=i+DATIVE | S ಏನೂ=nothing:ಏನೂ | V ಅರ್ಥವಾಗಲಿಲ್ಲ=understand+not+PAST , | L2 ಆದರೆ=but | R2 ಎಲ್ಲಾ=all>every ಗ್ರಾಹಕರಿಗೂ=customer+PLURAL+to | O2 ಅದನ್ನು=it+ACCUSATIVE | M2 ಹೆಮ್ಮೆಯಿಂದ=proudly | V2 ತೋರಿಸುತ್ತಿದ್ದೇನೆ=show+i+PROGRESSIVE !
      clauses: 2=main
  questions:
    - ನೀನಾ ಏನನ್ನು ಮರೆತಿದ್ದಳು? | ಟಾಮ್ ಬಳಿ ಕರಡು ಇರುವುದನ್ನು. | ತನ್ನ ಪಾಸ್‌ವರ್ಡನ್ನು. | ಪರೀಕ್ಷೆಯ ದಿನಾಂಕವನ್ನು.
    - ಟಾಮ್ ಮಹಾಪ್ರಬಂಧವನ್ನು ಏನು ಮಾಡುತ್ತಿದ್ದಾನೆ? | ಗ್ರಾಹಕರಿಗೆ ತೋರಿಸುತ್ತಿದ್ದಾನೆ. | ಅದರ ತಪ್ಪುಗಳನ್ನು ತಿದ್ದುತ್ತಿದ್ದಾನೆ. | ಅದರ ಮೇಲೆ ಪಾಕವಿಧಾನ ಬರೆಯುತ್ತಿದ್ದಾನೆ.

making-a-case:
  title: ವಾದ ಮಂಡನೆ
  patterns:
    adding-a-point:
      name: ಇನ್ನಷ್ಟು ಬಲವಾದ ಅಂಶ ಸೇರಿಸುವುದು
      shape:
        - S C ಮಾತ್ರವಲ್ಲ , C ಕೂಡ
        - S O ಮಾತ್ರವಲ್ಲ , O+ಊ V
      notes: not-only-with(ಮಾತ್ರವಲ್ಲ,ಕೂಡ) not-only-with(ಮಾತ್ರವಲ್ಲ,-ಊ)
      forms: ಪರಿಹಾರವನ್ನು → ಪರಿಹಾರವನ್ನೂ
    one-or-none:
      name: ಎರಡರಲ್ಲಿ ಒಂದು, ಅಥವಾ ಎರಡೂ ಅಲ್ಲ
      shape:
        - ಒಂದೋ … V , ಅಥವಾ … V
        - S+ಆಗಲಿ S+ಆಗಲಿ V+ಅಲಿಲ್ಲ
        - S+ಊ ಇಲ್ಲ , S+ಊ ಇಲ್ಲ
      notes: either-or-with(ಒಂದೋ_…_ಅಥವಾ) neither-nor-with(-ಆಗಲಿ) negative-concord(-ಆಗಲಿ)
  sentences:
    adding-a-point.1:
      say: S ಈ=this ಫ್ಲ್ಯಾಟ್=apartment | C ಆರಾಮದಾಯಕ=comfortable>cozy ಮಾತ್ರವಲ್ಲ=only+not@not-only-with(ಮಾತ್ರವಲ್ಲ,ಕೂಡ) , | Cb ಅಗ್ಗ=cheap>affordable ಕೂಡ=also .
      not: ಮಾತ್ರವಲ್ಲ > ಮಾತ್ರವಿಲ್ಲ / ಇಲ್ಲ ಮಾತ್ರ / ಮಾತ್ರ @not-only-with(ಮಾತ್ರವಲ್ಲ,ಕೂಡ)
    adding-a-point.2:
      say: S ಸೌರಶಕ್ತಿ=solar+energy | M ಕಲ್ಲಿದ್ದಲಿಗಿಂತ=coal+than | C ಸ್ವಚ್ಛ=clean ಮಾತ್ರವಲ್ಲ=only+not@not-only-with(ಮಾತ್ರವಲ್ಲ,ಕೂಡ) , | Cb ಅಗ್ಗ=cheap ಕೂಡ=also .
      also: M S C , Cb / S C , M Cb
    adding-a-point.3:
      say: S [ ನೀವು=you:ನೀವು ] | O2 ಸಮಸ್ಯೆಯನ್ನು=problem+ACCUSATIVE | V2 ಗುರುತಿಸಿದ್ದು=identify+PAST+VERBAL_NOUN | L2 ಮಾತ್ರವಲ್ಲ=only+not@not-only-with(ಮಾತ್ರವಲ್ಲ,-ಊ) , | O ಪರಿಹಾರವನ್ನೂ=solution+also | V ಕಂಡುಹಿಡಿದಿರಿ=find:ಕಂಡುಹಿಡಿ+PAST .
      also: O2 V2 L2 , (S O) V / O2 S V2 L2 , O V
      not: ಗುರುತಿಸಿದ್ದು > ಗುರುತಿಸು / ಗುರುತಿಸುವ / ಗುರುತಿಸಿದ @verb-form-before(ಮಾತ್ರವಲ್ಲ,VERBAL_NOUN)
    adding-a-point.4:
      say: S ಲಸಿಕೆಗಳು=vaccine+PLURAL | O ನಮ್ಮ=our ಮಕ್ಕಳನ್ನು=child+PLURAL+ACCUSATIVE ಮಾತ್ರವಲ್ಲ=only+not@not-only-with(ಮಾತ್ರವಲ್ಲ,-ಊ) , | Ob ಇಡೀ=whole ಸಮುದಾಯವನ್ನೂ=community+also | V ರಕ್ಷಿಸುತ್ತವೆ=protect .
      also: O , Ob S V
      not: ಮಾತ್ರವಲ್ಲ > ಮಾತ್ರವಿಲ್ಲ / ಇಲ್ಲ ಮಾತ್ರ / ಮಾತ್ರ @not-only-with(ಮಾತ್ರವಲ್ಲ,-ಊ)
    adding-a-point.5:
      say: S ಅವಳು=she | C [ ನನ್ನ=my ] ಸಹೋದ್ಯೋಗಿ=colleague ಮಾತ್ರವಲ್ಲ=only+not@not-only-with(ಮಾತ್ರವಲ್ಲ,ಕೂಡ) , | Cb [ ನನ್ನ=my ] [ ಅತ್ಯಂತ=most ] ಆಪ್ತ=close-adj ಸ್ನೇಹಿತೆ=friend+FEMININE ಕೂಡ=also .
    one-or-none.1:
      say: S [ ನಾವು=we ] | O ಸಮ್ಮೇಳನವನ್ನು=conference+ACCUSATIVE | L [ ಒಂದೋ=either@either-or-with(ಒಂದೋ_…_ಅಥವಾ) ] | V ಮುಂದೂಡಬಹುದು=postpone+can , | L2 ಅಥವಾ=or | M2 ಆನ್‌ಲೈನ್‌ನಲ್ಲಿ=online | V2 ನಡೆಸಬಹುದು=hold-event+can .
      clauses: 2=main
      also: (S O L) (V , L2 M2 V2 / M2 V2 , L2 V)
    one-or-none.2:
      say: M ಜಗಳಕ್ಕೆ=argument-quarrel+for | E [ ನನಗೆ=i+DATIVE ] | S ಸಮಯವೂ=time+also>time+neither@neither-nor-with(-ಊ_ಇಲ್ಲ) | V ಇಲ್ಲ=be+not>have , | S2 ಶಕ್ತಿಯೂ=energy+also>energy+nor | V2 ಇಲ್ಲ=be+not>have .
      clauses: 2=main
      also:
        - (M E) (S V , S2 V2 / S2 V2 , S V)
        - (M E) (S S2) V2 ~V
      not: ಶಕ್ತಿಯೂ ಇಲ್ಲ > ಶಕ್ತಿಯೂ ಅಲ್ಲ @word-for-this-sense(ಇಲ್ಲ,ಅಲ್ಲ) / ಶಕ್ತಿಯನ್ನೂ ಇಲ್ಲ @subject-case(NOMINATIVE) / ಶಕ್ತಿಯೂ ಇದೆ @neither-nor-with(-ಊ_ಇಲ್ಲ)
    one-or-none.3:
      say: S [ ನೀವು=you:ನೀವು ] | O [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ಅರ್ಜಿಯನ್ನು=application+ACCUSATIVE | M ಆನ್‌ಲೈನ್‌ನಲ್ಲಿ=online ಅಥವಾ=or@either-or-with(ಅಥವಾ) ಖುದ್ದಾಗಿ=in-person | V ಸಲ್ಲಿಸಬಹುದು=submit+can .
      also:
        - (S O M) V
        - ನೀವು ನಿಮ್ಮ ಅರ್ಜಿಯನ್ನು ಖುದ್ದಾಗಿ ಅಥವಾ ಆನ್‌ಲೈನ್‌ನಲ್ಲಿ ಸಲ್ಲಿಸಬಹುದು.
        - ನಿಮ್ಮ ಅರ್ಜಿಯನ್ನು ನೀವು ಖುದ್ದಾಗಿ ಅಥವಾ ಆನ್‌ಲೈನ್‌ನಲ್ಲಿ ಸಲ್ಲಿಸಬಹುದು.
        - ನೀವು ಖುದ್ದಾಗಿ ಅಥವಾ ಆನ್‌ಲೈನ್‌ನಲ್ಲಿ ನಿಮ್ಮ ಅರ್ಜಿಯನ್ನು ಸಲ್ಲಿಸಬಹುದು.
    one-or-none.4:
      say: S ಮಾರಾಟಗಾರರಾಗಲಿ=seller+neither@neither-nor-with(-ಆಗಲಿ) | Sb ತಯಾರಕರಾಗಲಿ=manufacturer+nor | O ನನ್ನ=my ದೂರಿಗೆ=complaint+to | V ಉತ್ತರಿಸಲಿಲ್ಲ=answer+not+PAST .
      also: (O (S Sb)) V
      not: ಉತ್ತರಿಸಲಿಲ್ಲ > ಉತ್ತರಿಸಿದರು / ಉತ್ತರಿಸಿದ್ದಾರೆ / ಉತ್ತರಿಸಿದ್ದರು @negative-concord(-ಆಗಲಿ)
    one-or-none.5:
      say: L@linker-first [ ಒಂದೋ=either@either-or-with(ಒಂದೋ_…_ಅಥವಾ) ] | S ಈ=this ಥರ್ಮಾಮೀಟರ್=thermometer | V ಕೆಟ್ಟುಹೋಗಿದೆ=break-down+PERFECT>faulty , | L2 ಅಥವಾ=or | E2 ನಿನಗೆ=you+DATIVE | S2 ತೀವ್ರ=high:ತೀವ್ರ ಜ್ವರ=fever | V2 ಇದೆ=be>have .
      clauses: 2=main
      also: L E2 S2 V2 , L2 S V
      not: ಅಥವಾ > ಮತ್ತು / ಆದರೆ / ಕೂಡ @fixed-pair(ಒಂದೋ,ಅಥವಾ)
    story.1:
      say: P ಟಾಮ್‌ನ=tom+GENITIVE ಹೊಸ=new ಸಿಹಿತಿಂಡಿಯಲ್ಲಿ=dessert+in | S ಪೀಚ್_ಹಣ್ಣು=peach ಮಾತ್ರವಲ್ಲ=only+not , | Sb ಆಲಿವ್=olive ಕೂಡ=also | V ಇದೆ=be>contain .
    story.2:
      say: E ಮಿಯಾಗಾಗಲಿ=mia+DATIVE+neither ಲಿಯೋಗಾಗಲಿ=leo+DATIVE+nor | O ಒಂದು=one ಚಮಚಕ್ಕಿಂತ=spoonful+than ಹೆಚ್ಚು=more | V ತಿನ್ನಲು=eat+INFINITIVE | Vb ಆಗುವುದಿಲ್ಲ=can:ಆಗು+not .
    story.3:
      say: X ನೇರವಾಗಿ=frankly ಹೇಳಬೇಕೆಂದರೆ=say+must+if , | S ನೀನು=you | L ಒಂದೋ=either | O ಪಾಕವಿಧಾನವನ್ನು=recipe+ACCUSATIVE | V ಬದಲಿಸಬೇಕು=change+must , | L2 ಅಥವಾ=or | O2 ಹೆಚ್ಚು=more ಧೈರ್ಯಶಾಲಿ=brave ಸ್ನೇಹಿತರನ್ನು=friend+PLURAL+ACCUSATIVE | V2 ಹುಡುಕಬೇಕು=look-for+must>find .
      clauses: 2=main
    story.4:
      say: M2 ಕೊಂಚ=slightly | V2 ನೊಂದ=offended+RELATIVE | S ಟಾಮ್=tom | O3 ಸ್ವಲ್ಪ=some:ಸ್ವಲ್ಪ ವಿನೆಗರ್=vinegar | V3 ಸೇರಿಸಿ=add+CONVERB , | O ಸಿಹಿತಿಂಡಿಯನ್ನೇ=dessert+EMPHASIS | C ಸಲಾಡ್=salad ಎಂದು=QUOTATIVE>as | V ಬಡಿಸುತ್ತಾನೆ=serve .
      clauses: 2=in-S
    story.5:
      say: S ಸ್ನೇಹಿತರು=friend+PLURAL | O2 ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | V2 ತಿಂದು=eat+CONVERB , | O ಅವನನ್ನು=he+ACCUSATIVE | C ಮೇಧಾವಿ=genius ಎಂದು=QUOTATIVE | V ಕರೆಯುತ್ತಾರೆ=call-name .
  questions:
    - ಟಾಮ್ ಆ ತಿಂಡಿಗೆ ಏನು ಸೇರಿಸುತ್ತಾನೆ? | ವಿನೆಗರ್. | ಜೇನುತುಪ್ಪ. | ಕೆನೆ.
    - ಸಲಾಡ್ ಬಗ್ಗೆ ಮಿಯಾ ಮತ್ತು ಲಿಯೋಗೆ ಏನನಿಸುತ್ತದೆ? | ತುಂಬಾ ರುಚಿಯಾಗಿದೆ. | ತೀರಾ ಹುಳಿಯಾಗಿದೆ. | ತೀರಾ ಸಿಹಿಯಾಗಿದೆ.

adding-detail:
  title: ವಿವರ ಸೇರಿಸುವುದು
  patterns:
    owner-or-place:
      name: ಒಡೆತನ ಅಥವಾ ಸ್ಥಳದ ಮೂಲಕ ವರ್ಣಿಸುವುದು
      shape:
        - S V , ಅವರ S V
        - S V+ದ P
        - ಯಾರ S V+ಓ ಅವರು … V
      notes: whose-with(ಅವರ) relative-by-verb-form(-ದ) relative-correlative(ಯಾರ,ಅವರು)
    extra-information:
      name: ಮಾತಿನ ನಡುವೆ ಮಾಹಿತಿ ಸೇರಿಸುವುದು
      shape:
        - C ಆಗಿರುವ S O V
        - … V+ದ S … V
      notes: extra-information relative-before-noun
      forms:
        - ಆಗಿದ್ದಾರೆ → ಆಗಿರುವ
        - ಖಾಲಿ ಇತ್ತು → ಖಾಲಿ ಇದ್ದ
  sentences:
    owner-or-place.1:
      say: E ನನಗೆ=i+DATIVE | S ಒಬ್ಬರು=INDEFINITE ಸಹೋದ್ಯೋಗಿ=colleague | V ಇದ್ದಾರೆ=be>have , | S2 ಅವರ=her:ಅವರ>whose-link@whose-with(ಅವರ) ಮಗಳು=daughter | O2 ಚೆಲೋ=cello | V2 ನುಡಿಸುತ್ತಾಳೆ=play-music .
      clauses: 2=main
      not: ಅವರ > ಯಾರ @word-for-this-sense(ಅವರ,ಯಾರ) / ಅವರು / ಅವರನ್ನು @owner-case(GENITIVE)
      notes: no-linker-needed
    owner-or-place.2:
      say: S2 ನಾವು=we | O2 [ ನಮ್ಮ=our ] ಮೊದಲ=first ಬೇಸಿಗೆಯನ್ನು=summer+ACCUSATIVE | M2 ಒಟ್ಟಿಗೆ=together | V2 ಕಳೆದ=spend-time+PAST+RELATIVE@where-clause-with(ಕಳೆದ) | S ಹಳ್ಳಿಮನೆ=cottage | C ಇದೇ=this:ಇದು+EMPHASIS .
      clauses: 2=in-S
      also:
        - (C (S2 O2 M2)-V2-S)
        - ನಮ್ಮ ಮೊದಲ ಬೇಸಿಗೆಯನ್ನು ಒಟ್ಟಿಗೆ ಕಳೆದ ಹಳ್ಳಿಮನೆ ಇದೇ.
        - ಇದೇ ನಮ್ಮ ಮೊದಲ ಬೇಸಿಗೆಯನ್ನು ಒಟ್ಟಿಗೆ ಕಳೆದ ಹಳ್ಳಿಮನೆ.
      not: ಕಳೆದ > ಎಲ್ಲಿ ಕಳೆದೆವು / ಕಳೆದೆವು / ಕಳೆದು @relative-by-verb-form(ಕಳೆದ)
    owner-or-place.3:
      say: S2 ಯಾರ=whose-link@relative-correlative(ಯಾರ,ಆ) ವಿಮಾನಗಳು=plane+PLURAL>flight | V2 ರದ್ದಾಗಿವೆಯೋ=cancel:ರದ್ದಾಗು+PERFECT+RELATIVE | E ಆ=that ಪ್ರಯಾಣಿಕರಿಗೆ=passenger+PLURAL+DATIVE | S ಪರಿಹಾರ=compensation | V ಸಿಗುತ್ತದೆ=receive:ಸಿಗು .
      clauses: 2=in-E
      not: ಯಾರ > ಯಾರು / ಯಾರನ್ನು / ಯಾರಲ್ಲಿ @owner-case(GENITIVE)
    owner-or-place.4:
      say: S2 ಸ್ಕೂಟರ್=scooter | M2 ಬಾಡಿಗೆಗೆ=rent-noun+for>rent-verb | V2 ಸಿಗುವ=get:ಸಿಗು+RELATIVE>rent-verb@where-clause-with(ಸಿಗುವ) | S [ ಯಾವುದಾದರೂ=any:ಯಾವುದಾದರೂ ] ಸ್ಥಳ=place | E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | V ಗೊತ್ತೇ=know+QUESTION ?
      clauses: 2=in-S
      also:
        - (E (S2 M2)-V2-S) V
        - ಸ್ಕೂಟರ್ ಬಾಡಿಗೆಗೆ ಸಿಗುವ ಸ್ಥಳ ಯಾವುದಾದರೂ ನಿಮಗೆ ಗೊತ್ತೇ?
        - ನಿಮಗೆ ಸ್ಕೂಟರ್ ಬಾಡಿಗೆಗೆ ಸಿಗುವ ಸ್ಥಳ ಯಾವುದಾದರೂ ಗೊತ್ತೇ?
        - ನಿಮಗೆ ಯಾವುದಾದರೂ ಸ್ಕೂಟರ್ ಬಾಡಿಗೆಗೆ ಸಿಗುವ ಸ್ಥಳ ಗೊತ್ತೇ?
    owner-or-place.5:
      say: S ಲಿಯೋ=leo | O [ ಒಬ್ಬ=INDEFINITE ] ಲೇಖಕರನ್ನು=author+ACCUSATIVE | V ಸಂದರ್ಶಿಸಿದನು=interview-verb+PAST , | S2 ಅವರ=his:ಅವರ>whose-link@whose-with(ಅವರ) ಮೊದಲ=first ಕಾದಂಬರಿ=novel | M2 ಭರ್ಜರಿಯಾಗಿ=resounding+ADVERBIAL>bestseller | V2 ಮಾರಾಟವಾಗಿತ್ತು=sale+become+PAST_PERFECT .
      clauses: 2=main
      also: O S V , S2 M2 V2
    extra-information.1:
      say: C2 ನಿವೃತ್ತ=retired ಎಂಜಿನಿಯರ್=engineer | V2 ಆಗಿರುವ=be:ಆಗಿರು+RELATIVE@extra-information | S [ ನನ್ನ=my ] ನೆರೆಯವರು=neighbor | O ನನ್ನ=my ದೂರದರ್ಶಕವನ್ನು=telescope+ACCUSATIVE | V ರಿಪೇರಿ_ಮಾಡಿದರು=repair+PAST .
      clauses: 2=in-S
      also: O C2 V2 S V
      not: ಆಗಿರುವ > ಯಾರು / ಆಗಿರು / ಆಗಿರಲು @relative-by-verb-form(ಆಗಿರುವ)
    extra-information.2:
      say: T2 ದಶಕಗಳ=decade+PLURAL+GENITIVE ಕಾಲ=for-duration | C2 ಖಾಲಿ=empty | V2 ಇದ್ದ=be+PAST+RELATIVE@extra-information | S ಹಳೆಯ=old ಗಿರಣಿ=mill | T ಈಗ=now | C ವಸ್ತುಸಂಗ್ರಹಾಲಯವಾಗಿದೆ=museum+be .
      clauses: 2=in-S
      not: ಇದ್ದ > ಇತ್ತು / ಯಾವುದು ಇತ್ತು / ಇರಲು @relative-by-verb-form(ಇದ್ದ)
      also: ಹಳೆಯ ಗಿರಣಿ ದಶಕಗಳ ಕಾಲ ಖಾಲಿ ಇತ್ತು, ಈಗ ವಸ್ತುಸಂಗ್ರಹಾಲಯವಾಗಿದೆ.
    extra-information.3:
      say: T2 ಅಪರೂಪಕ್ಕೆ=rarely>seldom [ ಮಾತ್ರ=only ] | O2 ಯಾರನ್ನಾದರೂ=anyone+ACCUSATIVE | V2 ಹೊಗಳುವ=praise+RELATIVE@extra-information | S ನೊವಾಕ್_ಅವರು=ms-novak | O ನನ್ನ=my ರೇಖಾಚಿತ್ರವನ್ನು=sketch+ACCUSATIVE | C ಮೇರುಕೃತಿ=masterpiece ಎಂದು=QUOTATIVE | V ಕರೆದರು=call-name+PAST .
      clauses: 2=in-S
      also: ((T2 O2)-V2-S O) C V
    extra-information.4:
      say: S2 ನಾನು=i | P2 ಭಾರತದಲ್ಲಿ=india+in | V2 ಖರೀದಿಸಿದ=buy+PAST+RELATIVE@extra-information | O ಈ=this ಬಟ್ಟೆಗೆ=fabric+DATIVE | M ಕೈಯಿಂದ=hand+by | V ಬಣ್ಣ_ಹಾಕಲಾಗಿದೆ=dye+PASSIVE .
      clauses: 2=in-O
      also: P2 S2 V2 O M V
      not: ಖರೀದಿಸಿದ > ಯಾವುದು ಖರೀದಿಸು / ಖರೀದಿಸು / ಖರೀದಿಸುವುದು @relative-by-verb-form(ಖರೀದಿಸಿದ)
    extra-information.5:
      say: S ಲಿಯೋ=leo | S2 [ ತಾನು=self>he ] | T2 ಒಂದು_ಕಾಲದಲ್ಲಿ=once-formerly | O2 ಪತ್ರಿಕೋದ್ಯಮ=journalism | V2 ಓದಿದ=study+PAST+RELATIVE@extra-information | P ಕೈರೋಗೆ=cairo+to | T ಆಗಾಗ=often | V ಹಿಂತಿರುಗುತ್ತಾನೆ=return .
      clauses: 2=in-P
      also: (S (S2 T2)-O2-V2-P T) V
    story.1:
      say: O2 ಹಳೆಯ=old ಪುಸ್ತಕಗಳನ್ನು=book+PLURAL+ACCUSATIVE | V2 ತುಂಬಾ=very ಇಷ್ಟಪಡುವ=like+RELATIVE>adore | E ಮಿಯಾಗೆ=mia+DATIVE | P ಮಾರುಕಟ್ಟೆಯಲ್ಲಿ=market+at | Pb ಅಂತಹ=such:ಅಂತಹ ಒಂದು=one ಪುಸ್ತಕದೊಳಗೆ=book+in | S ಫೋಟೋ=photo | V ಸಿಗುತ್ತದೆ=find .
      clauses: 2=in-E
    story.2:
      say: P ಅದರಲ್ಲಿ=it+in , | S2 ಸಿಲ್ವಾ_ಅವರು=mr-silva | V2 ವಾಸಿಸುವ=live+RELATIVE | Pb ಮನೆಯ=house+GENITIVE ಜಗುಲಿಯ=porch+GENITIVE ಮೇಲೆ=on | S ಒಬ್ಬ=INDEFINITE ಯುವತಿ=young+woman:ಯುವತಿ | V ಕಾಣಿಸುತ್ತಾಳೆ=appear:ಕಾಣಿಸು>show .
      clauses: 2=in-Pb
    story.3:
      say: S ಮಿಯಾ=mia | O ಫೋಟೋವನ್ನು=photo+ACCUSATIVE | R ಸಿಲ್ವಾ_ಅವರಿಗೆ=mr-silva+to | V ತಂದುಕೊಡುತ್ತಾಳೆ=bring+give , | S2 ಅವರು=he:ಅವರು | O2 ಅದನ್ನು=it+ACCUSATIVE | M2 ಮೌನವಾಗಿ=silence+ADVERBIAL | V2 ದಿಟ್ಟಿಸುತ್ತಾರೆ=gaze .
      clauses: 2=main
    story.4:
      say: S ಇವಳು=this:ಇವಳು | C ನನ್ನ=my ಹೆಂಡತಿ=wife , | O2 ಇವಳ=her:ಇವಳ ನೆಚ್ಚಿನ=favorite ಪುಸ್ತಕವನ್ನು=book+ACCUSATIVE | S2 ನಾನು=i | T2 ನಲವತ್ತು=forty ವರ್ಷಗಳ=year+PLURAL+GENITIVE ಹಿಂದೆ=ago | R2 ಯಾರಿಗೋ=someone+to | V2 ಎರವಲು_ಕೊಟ್ಟಿದ್ದೆ=lend:ಎರವಲು_ಕೊಡು+PAST_PERFECT .
      clauses: 2=main
    story.5:
      say: T ಮರುದಿನ=next+day:ಮರುದಿನ ಬೆಳಿಗ್ಗೆ=morning | E ಅವರಿಗೆ=he:ಅವರು+DATIVE | P ಜಗುಲಿಯ=porch+GENITIVE ಮೇಲೆ=on | M ಮಿಯಾಳ=mia+GENITIVE ಚೀಟಿಯ=note+GENITIVE ಜೊತೆ=with | S ಆ=that ಪುಸ್ತಕ=book | V ಸಿಗುತ್ತದೆ=find .
  questions:
    - ಆ ಪುಸ್ತಕ ಏನಾಗಿತ್ತು? | ಸಿಲ್ವಾ ಅವರು ಎರವಲು ಕೊಟ್ಟಿದ್ದರು. | ಅವರ ಹೆಂಡತಿ ಮಾರಿದ್ದರು. | ಕಳ್ಳನೊಬ್ಬ ಕದ್ದಿದ್ದನು.
    - ಮರುದಿನ ಬೆಳಿಗ್ಗೆ ಸಿಲ್ವಾ ಅವರಿಗೆ ಏನು ಸಿಗುತ್ತದೆ? | ಹೆಂಡತಿಯ ನೆಚ್ಚಿನ ಪುಸ್ತಕ. | ಇನ್ನೊಂದು ಫೋಟೋ. | ಹಳೆಯ ಪತ್ರ.

decisions:
  title: ನಿರ್ಧಾರಗಳು
  patterns:
    action-left-out:
      name: ಒಂದು ಕ್ರಿಯೆಯನ್ನು ಬದಲಿಸುವುದು ಅಥವಾ ಬಿಡುವುದು
      shape:
        - O V+ಉವ ಬದಲು S O V
        - S O V+ಅದೆ O V
      notes: instead-with(ಬದಲು) without-doing-with(-ಅದೆ)
      forms:
        - ಮಾರು → ಮಾರುವ ಬದಲು
        - ಓದು → ಓದದೆ
    preferring-an-action:
      name: ಒಂದು ಕ್ರಿಯೆಗಿಂತ ಇನ್ನೊಂದನ್ನು ಇಷ್ಟಪಡುವುದು
      shape:
        - V+ಉವುದಕ್ಕಿಂತ V+ಉವುದು E ಇಷ್ಟ
        - S V+ಉವುದಕ್ಕಿಂತ V+ಅಲು ಇಷ್ಟಪಡು
      notes: preference-with(-ಉವುದಕ್ಕಿಂತ) action-as-noun-with(-ಉವುದು)
      forms: ಹೋಗು → ಹೋಗುವುದು → ಹೋಗುವುದಕ್ಕಿಂತ
  sentences:
    action-left-out.1:
      say: O2 ಹೊಸ=new ಲ್ಯಾಪ್‌ಟಾಪ್=laptop | V2 ಖರೀದಿಸುವ=buy+PARTICIPLE | L2 ಬದಲು=instead-of@instead-with(ಬದಲು) | S [ ನಾನು=i ] | O ಹಳೆಯದನ್ನು=old+NOMINALIZER+ACCUSATIVE | V ರಿಪೇರಿ_ಮಾಡಿದೆ=repair+PAST .
      also: (S O2 V2 L2 O / O2 V2 L2 O S) V
      not: ಖರೀದಿಸುವ > ಖರೀದಿಸು / ಖರೀದಿಸಲು / ಖರೀದಿಸುತ್ತಾ @fixed-pair(-ಉವ,ಬದಲು)
    action-left-out.2:
      say: S [ ಅವನು=he ] | O2 ವಕೀಲರ=lawyer+GENITIVE | V2 ಸಲಹೆ_ಪಡೆಯದೆ=consult+without@without-doing-with(-ಅದೆ) | O ಬಾಡಿಗೆ_ಕರಾರಿಗೆ=lease+DATIVE | V ಸಹಿ_ಹಾಕಿದನು=sign+PAST .
      also: (S O2-V2 O) V
      not: ಸಲಹೆ_ಪಡೆಯದೆ > ಸಲಹೆ_ಪಡೆ ಇಲ್ಲದೆ / ಇಲ್ಲದೆ ಸಲಹೆ_ಪಡೆ / ಸಲಹೆ_ಪಡೆಯಲು ಇಲ್ಲದೆ @without-doing-with(-ಅದೆ)
    action-left-out.3:
      say: O2 ಒಬ್ಬರನ್ನೊಬ್ಬರು=each-other:ಒಬ್ಬರನ್ನೊಬ್ಬರು | V2 ದೂಷಿಸುವ=blame+PARTICIPLE | L2 ಬದಲು=instead-of@instead-with(ಬದಲು) | S [ ನಾವು=we ] | V ಸಹಕರಿಸಬೇಕು=cooperate+should .
      also: S O2 V2 L2 V
    action-left-out.4:
      say: O2 ಉಪಶೀರ್ಷಿಕೆಗಳನ್ನು=subtitle+PLURAL+ACCUSATIVE | V2 ಓದದೆ=read+without@without-doing-with(-ಅದೆ) | E [ ನಿನಗೆ=you+DATIVE ] | S ಈ=this ಸಿನಿಮಾ=movie | V ಅರ್ಥವಾಗುತ್ತದೆಯಾ=understand+QUESTION ?
      also: (O2-V2 E S) V
      not: ಓದದೆ > ಓದು ಇಲ್ಲದೆ / ಇಲ್ಲದೆ ಓದು / ಓದಲು ಇಲ್ಲದೆ @without-doing-with(-ಅದೆ)
    action-left-out.5:
      say: S [ ಅವರು=they ] | O2 [ ತಮ್ಮ=their:ತಮ್ಮ ] ಪಿಯಾನೋವನ್ನು=piano+ACCUSATIVE | V2 ಮಾರುವ=sell+PARTICIPLE | L2 ಬದಲು=instead-of@instead-with(ಬದಲು) | R [ ಒಂದು=INDEFINITE ] ಶಾಲೆಗೆ=school+to | V ದಾನ_ಮಾಡಿದರು=donate+PAST .
      also: O2 V2 L2 (S R) V
    preferring-an-action.1:
      say: M2 ಕಿಕ್ಕಿರಿದ=crowded ಬಸ್ಸಿನಲ್ಲಿ=bus+in | V2 ಹೋಗುವುದಕ್ಕಿಂತ=go+than>take-transport+than@preference-with(-ಉವುದಕ್ಕಿಂತ) | S ನಡೆಯುವುದೇ=walk+VERBAL_NOUN+EMPHASIS | E [ ನನಗೆ=i+DATIVE ] | C ಇಷ್ಟ=like:ಇಷ್ಟ>prefer .
      also: (E M2-V2) S C
      not: ಹೋಗುವುದಕ್ಕಿಂತ > ಹೋಗುಗಿಂತ / ಹೋಗಲುಗಿಂತ / ಹೋಗುವುದನ್ನು @preference-with(-ಉವುದಕ್ಕಿಂತ)
    preferring-an-action.2:
      say: E [ ನಿನಗೆ=you+DATIVE ] | S ಈರುಳ್ಳಿ=onion ಹೆಚ್ಚುವುದು=chop+VERBAL_NOUN | C ಇಷ್ಟವೋ=like:ಇಷ್ಟ+QUESTION>prefer@either-or-with(-ಓ) , | L2 [ ಅಥವಾ=or ] | S2 ಆಲೂಗಡ್ಡೆಯ=potato+GENITIVE ಸಿಪ್ಪೆ_ಸುಲಿಯುವುದು=peel+VERBAL_NOUN | C2 ಇಷ್ಟವೋ=like:ಇಷ್ಟ+QUESTION>prefer ?
      clauses: 2=main
      also: E S2 C2 , L2 S C / S E C , L2 S2 C2
    preferring-an-action.3:
      say: S ಅನೇಕ=many ಉದ್ಯೋಗಿಗಳು=employee+PLURAL | T2 ಪ್ರತಿ=every ದಿನ=day | V2 [ ಕಚೇರಿಗೆ=office+to ] ಓಡಾಡುವುದಕ್ಕಿಂತ=commute:ಓಡಾಡು+than@preference-with(-ಉವುದಕ್ಕಿಂತ) | P ಮನೆಯಲ್ಲಿ=home+at | V ಕೆಲಸ_ಮಾಡಲು=work+INFINITIVE | Vb ಇಷ್ಟಪಡುತ್ತಾರೆ=like>prefer .
      also:
        - T2 V2 (S P-V) Vb
        - ಅನೇಕ ಉದ್ಯೋಗಿಗಳು ಕಚೇರಿಗೆ ಪ್ರತಿ ದಿನ ಓಡಾಡುವುದಕ್ಕಿಂತ ಮನೆಯಲ್ಲಿ ಕೆಲಸ ಮಾಡಲು ಇಷ್ಟಪಡುತ್ತಾರೆ.
    preferring-an-action.4:
      say: O2 [ ನಮ್ಮ=our ] ಗ್ರಾಹಕರಿಗೆ=client+PLURAL+DATIVE | V2 ಮೋಸ_ಮಾಡುವುದಕ್ಕಿಂತ=deceive+than@preference-with(-ಉವುದಕ್ಕಿಂತ) | S ಹಣ=money ಕಳೆದುಕೊಳ್ಳುವುದೇ=lose+VERBAL_NOUN+EMPHASIS | E [ ನಮಗೆ=we+DATIVE ] | C ಲೇಸು=good:ಲೇಸು>prefer .
      also: (E O2-V2) S C
      not: ಮೋಸ_ಮಾಡುವುದಕ್ಕಿಂತ > ಮೋಸ_ಮಾಡುಗಿಂತ / ಮೋಸ_ಮಾಡಲುಗಿಂತ / ಮೋಸ_ಮಾಡುವುದನ್ನು @preference-with(-ಉವುದಕ್ಕಿಂತ)
    preferring-an-action.5:
      say: S ಸಾರಾ=sara | M2 ಸಮಸ್ಯೆಗಳ=problem+PLURAL+GENITIVE ಬಗ್ಗೆ=about | V2 ದೂರುವುದಕ್ಕಿಂತ=complain+than@preference-with(-ಉವುದಕ್ಕಿಂತ) | O [ ಅವುಗಳನ್ನು=they:ಅವು+ACCUSATIVE ] | V ಬಗೆಹರಿಸಲು=solve+INFINITIVE | Vb ಇಷ್ಟಪಡುತ್ತಾಳೆ=like>prefer .
      also: M2 V2 (S O-V) Vb
      not: ದೂರುವುದಕ್ಕಿಂತ > ದೂರಲುಗಿಂತ / ದೂರುತ್ತಾಗಿಂತ / ದೂರುವುದು @preference-with(-ಉವುದಕ್ಕಿಂತ)
    story.1:
      say: S ಕೆನಡಾದ=canada+GENITIVE ಪ್ರತಿಷ್ಠಿತ=prestigious ಆಸ್ಪತ್ರೆಯೊಂದು=hospital+INDEFINITE | R ಸಾರಾಗೆ=sara+to | O ಒಳ್ಳೆಯ_ಸಂಬಳದ=well-paid ನಿರ್ದೇಶಕಿಯ=director+GENITIVE ಹುದ್ದೆಯನ್ನು=job:ಹುದ್ದೆ+ACCUSATIVE | V ನೀಡಲು_ಮುಂದಾಗುತ್ತದೆ=offer .
    story.2:
      say: V2 ಸಂಭ್ರಮಿಸುವ=celebrate:ಸಂಭ್ರಮಿಸು+PARTICIPLE | L2 ಬದಲು=instead-of | S ಅವಳು=she | O3 ಒಂದೂ=one+even ಮಾತು=word:ಮಾತು | V3 ಆಡದೆ=say:ಆಡು+without | O ತಾರಸಿಯನ್ನು=terrace+ACCUSATIVE | V ಗುಡಿಸುತ್ತಾಳೆ=sweep .
    story.3:
      say: X ನಿಜ=true>frankly ಹೇಳಬೇಕೆಂದರೆ=say+must+if , | T2 ದಿನವಿಡೀ=day+all | P2 ಸಭೆಗಳಲ್ಲಿ=meeting+PLURAL+in | V2 ಕುಳಿತುಕೊಳ್ಳುವುದಕ್ಕಿಂತ=sit+than | S ರೋಗಿಗಳಿಗೆ=patient+PLURAL+to ಚಿಕಿತ್ಸೆ_ನೀಡುವುದೇ=treat-medically+VERBAL_NOUN | E ನನಗೆ=i+DATIVE | C ಇಷ್ಟ=like:ಇಷ್ಟ>prefer .
    story.4:
      say: L ಹಾಗಾದರೆ=then:ಹಾಗಾದರೆ | S2 ನೀನು=you | V2 ಸಂತೋಷವಾಗಿರುವ=happy+be+RELATIVE | P ಊರಿನಲ್ಲೇ=town+in+EMPHASIS | V ಇರೋಣ=stay+we@suggestion-with(-ಓಣ) .
      clauses: 2=in-P
    story.5:
      say: S ಸಾರಾ=sara | C ನಿರಾಳವಾಗುತ್ತಾಳೆ=relieved+become ; | X3 ಹೇಗಿದ್ದರೂ=anyway | S3 ತಾನು=self>he | O3 ಪಾಸ್‌ಪೋರ್ಟ್‌ಗಳನ್ನು=passport+PLURAL+ACCUSATIVE | V3 ಕಳೆದುಕೊಂಡಿದ್ದೇನೆ=lose+PERFECT | L3 ಎಂದು=that-clause | S2 ಒಮರ್=omar | V2 ಒಪ್ಪಿಕೊಳ್ಳುತ್ತಾನೆ=confess .
      clauses: 2=main 3=O2
  questions:
    - ಸಾರಾಗೆ ಆ ಹುದ್ದೆ ಏಕೆ ಬೇಡ? | ರೋಗಿಗಳಿಗೆ ಚಿಕಿತ್ಸೆ ನೀಡುವುದೇ ಅವಳಿಗೆ ಇಷ್ಟ. | ಸಂಬಳ ಕಡಿಮೆ. | ಕೆನಡಾದಲ್ಲಿ ತೀರಾ ಚಳಿ.
    - ಒಮರ್ ಏನನ್ನು ಒಪ್ಪಿಕೊಳ್ಳುತ್ತಾನೆ? | ಪಾಸ್‌ಪೋರ್ಟ್‌ಗಳನ್ನು ಕಳೆದುಕೊಂಡದ್ದನ್ನು. | ಟಿಕೆಟ್ ಖರೀದಿಸಿದ್ದನ್ನು. | ವಿಮಾನಯಾನದ ಭಯವಿರುವುದನ್ನು.

in-a-meeting:
  title: ಸಭೆಯಲ್ಲಿ
  patterns:
    said-or-believed:
      name: ಹೇಳಲಾಗುವ ಅಥವಾ ನಂಬಲಾಗುವ ವಿಷಯ
      shape: S V ಎಂದು ಹೇಳಲಾಗುತ್ತದೆ
      notes: hearsay-with(ಎಂದು_ಹೇಳಲಾಗುತ್ತದೆ) passive-with(-ಅಲಾಗು)
      forms:
        - ನಂಬು → ನಂಬಲಾಗಿದೆ
        - ನಿರೀಕ್ಷಿಸು → ನಿರೀಕ್ಷಿಸಲಾಗಿದೆ
    recommending-and-insisting:
      name: ಶಿಫಾರಸು ಮತ್ತು ಒತ್ತಾಯ
      shape:
        - S O V+ಬೇಕು ಎಂದು S V
        - O V+ಓಣ ಎಂಬುದು ನನ್ನ ಸಲಹೆ
      notes: demand-takes-form(NECESSITATIVE) quotative-after-quote(ಎಂದು) suggestion-with(-ಓಣ)
  sentences:
    said-or-believed.1:
      say: S2 ಹೊಸ=new ನಿರ್ದೇಶಕಿ=director+FEMININE | C2 ತುಂಬಾ=very ಕಟ್ಟುನಿಟ್ಟು=strict>demanding | L2 ಎಂದು=that-clause | V ಹೇಳಲಾಗುತ್ತದೆ=say+PASSIVE@hearsay-with(ಹೇಳಲಾಗುತ್ತದೆ) .
      clauses: 2=O
      not: ಹೇಳಲಾಗುತ್ತದೆ > ಹೇಳಲಾಗುತ್ತಾಳೆ / ಹೇಳಲಾಗುತ್ತಾರೆ @word-never-changes(ಹೇಳಲಾಗುತ್ತದೆ) / ಹೇಳಲು @hearsay-with(ಹೇಳಲಾಗುತ್ತದೆ)
    said-or-believed.2:
      say: T2 ಮುಂದಿನ=next ವರ್ಷ=year | S2 ನಮ್ಮ=our ಲಾಭ=profit | M2 ಗಮನಾರ್ಹವಾಗಿ=significantly | V2 ಏರುತ್ತದೆ=rise | L2 ಎಂದು=that-clause | V ನಿರೀಕ್ಷಿಸಲಾಗಿದೆ=expect+PASSIVE@hearsay-with(ನಿರೀಕ್ಷಿಸಲಾಗಿದೆ) .
      clauses: 2=O
      also: (S2 T2 M2) V2 L2 V
    said-or-believed.3:
      say: S2 ದೋಷಪೂರಿತ=faulty ಕೇಬಲ್=cable | M2 ಬೆಂಕಿಗೆ=fire-blaze+for | C2 ಕಾರಣ=reason>cause | L2 ಎಂದು=that-clause | V ನಂಬಲಾಗಿದೆ=believe+PASSIVE@hearsay-with(ನಂಬಲಾಗಿದೆ) .
      clauses: 2=O
      also: M2 (S2 C2) L2 V
      not: ಎಂದು > ಎಂಬ / ಅದು / ಆಗಿ @that-clause-with(ಎಂದು)
    said-or-believed.4:
      say: S2 ಎರಡೂ=both>two ಸಂಸ್ಥೆಗಳು=corporation:ಸಂಸ್ಥೆ+PLURAL | V2 ವಿಲೀನಗೊಳ್ಳಲು=merger+become+INFINITIVE | V2b ಯೋಜಿಸುತ್ತಿವೆ=plan-verb+PROGRESSIVE | L2 ಎಂದು=that-clause | V ವರದಿಯಾಗಿದೆ=report-verb:ವರದಿಯಾಗು+PASSIVE@hearsay-with(ವರದಿಯಾಗಿದೆ) .
      clauses: 2=S
    said-or-believed.5:
      say: M2 ಯೋಜನೆಗೆ=project+DATIVE | S2 ಒಂದು=one ದಶಕ=decade | V2 ಹಿಡಿಯುತ್ತದೆ=take-time | L2 ಎಂದು=that-clause | V ಅಂದಾಜಿಸಲಾಗಿದೆ=estimate+PASSIVE@hearsay-with(ಅಂದಾಜಿಸಲಾಗಿದೆ) .
      clauses: 2=O
      not: ಅಂದಾಜಿಸಲಾಗಿದೆ > ಅಂದಾಜಿಸಿದ ಇದೆ / ಅಂದಾಜಿಸು ಇದೆ / ಇದೆ ಅಂದಾಜಿಸಿದ @passive-with(-ಅಲಾಗು)
    recommending-and-insisting.1:
      say: S2 [ ನೀವು=you:ನೀವು ] | O2 [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ದತ್ತಾಂಶದ=data+GENITIVE ಬ್ಯಾಕಪ್=backup | V2 ಮಾಡಬೇಕು=make+should@demand-takes-form(NECESSITATIVE) | L2 ಎಂದು=that-clause | S [ ನಾನು=i ] | V ಶಿಫಾರಸು_ಮಾಡುತ್ತೇನೆ=recommend .
      clauses: 2=O
      also:
        - S S2 O2 V2 L2 V
        - O2 S2 V2 L2 S V
      not: ಮಾಡಬೇಕು > ಮಾಡಿದಿರಿ / ಮಾಡುವ / ಮಾಡುತ್ತಾ @demand-takes-form(NECESSITATIVE)
    recommending-and-insisting.2:
      say: S2 ಪ್ರತಿಯೊಬ್ಬ=every:ಪ್ರತಿಯೊಬ್ಬ ಉದ್ಯೋಗಿಯೂ=employee | O2 ಸಮಯ=time>punctual | V2 ಪಾಲಿಸಬೇಕು=obey+should>punctual@demand-takes-form(NECESSITATIVE) | L2 ಎಂದು=that-clause | S ನೊವಾಕ್_ಅವರು=ms-novak | V ಒತ್ತಾಯಿಸುತ್ತಾರೆ=insist .
      clauses: 2=O
      also: S S2 O2 V2 L2 V
    recommending-and-insisting.3:
      say: S2 [ ನಾವು=we ] | O2 ಜಾಹೀರಾತು=advertising ಅಭಿಯಾನವನ್ನು=campaign+ACCUSATIVE | T2 ವಸಂತದ=spring+GENITIVE ತನಕ=until | V2 ಮುಂದೂಡೋಣ=postpone+we@suggestion-with(-ಓಣ) | L2 ಎಂಬುದು=that-clause:ಎಂಬುದು | C ನನ್ನ=my>i ಸಲಹೆ=advice>suggest .
      clauses: 2=S
      also: (S2 O2 T2) V2 L2 C
      not: ಮುಂದೂಡೋಣ > ಮುಂದೂಡಿದೆವು / ಮುಂದೂಡಲು / ಮುಂದೂಡುತ್ತಾ @suggestion-with(-ಓಣ)
    recommending-and-insisting.4:
      say: S2 ಕಂಪನಿ=company | O2 [ ತಮ್ಮ=their:ತಮ್ಮ ] ವೇತನವನ್ನು=wage+ACCUSATIVE | V2 ಏರಿಸಬೇಕು=raise+should@demand-takes-form(NECESSITATIVE) | L2 ಎಂದು=that-clause | S ಕಾರ್ಮಿಕರು=worker+PLURAL | V ಆಗ್ರಹಿಸಿದರು=demand+PAST .
      clauses: 2=O
      also: (S (S2 O2)-V2-L2) V
      not: ಏರಿಸಬೇಕು > ಏರಿಸಿತು / ಏರಿಸುತ್ತದೆ @demand-takes-form(NECESSITATIVE) / ಏರಬೇಕು @transitive-pair(ಏರು,ಏರಿಸು)
    recommending-and-insisting.5:
      say: S2 ನಾನು=i | O2 ಬೇರೆ=other ಪೂರೈಕೆದಾರರನ್ನು=supplier+ACCUSATIVE | V2 ಹುಡುಕಬೇಕು=look-for+should@demand-takes-form(NECESSITATIVE) | L2 ಎಂದು=that-clause | S [ ನೀವು=you:ನೀವು ] | V ಶಿಫಾರಸು_ಮಾಡುತ್ತೀರಾ=recommend+QUESTION ?
      clauses: 2=O
      also: (S (S2 O2)-V2-L2) V
    story.1:
      say: C2 ಶ್ರೀಮಂತ=wealthy ಬ್ಯಾಂಕರ್=banker | V2 ಆಗಿರುವ=be:ಆಗಿರು+RELATIVE | E ಹೊಸ=new ಗ್ರಾಹಕರಿಗೆ=client+DATIVE | S ಕಾಯುವುದು=wait+VERBAL_NOUN | C ಸ್ವಲ್ಪವೂ=a-little+even ಇಷ್ಟವಿಲ್ಲವಂತೆ=like:ಇಷ್ಟ+not+EVIDENTIAL>hate+say@hearsay-with(-ಅಂತೆ) .
      clauses: 2=in-E
    story.2:
      say: T2 ನಾಳೆ=tomorrow | T2b ಸರಿಯಾಗಿ=precisely:ಸರಿಯಾಗಿ ಒಂಬತ್ತು=nine ಗಂಟೆಗೆ=oclock+at | S2 ನೀವು=you:ನೀವು | P2 ಇಲ್ಲಿ=here | V2 ಇರಲೇಬೇಕು=be+must+EMPHASIS | L2 ಎಂದು=that-clause | V ಒತ್ತಿ_ಹೇಳುತ್ತಿದ್ದೇನೆ=insist:ಒತ್ತಿ_ಹೇಳು+i .
      clauses: 2=O
    story.3:
      say: S ಮಿಯಾ=mia | T2 ಇಪ್ಪತ್ತು=twenty ನಿಮಿಷ=minute ತಡವಾಗಿ=late-adv | V2 ಬಂದು=arrive:ಬರು+CONVERB , | M ಆತಂಕದಿಂದ=nervously | O ಖಾಲಿ=empty ಸಭಾ_ಕೊಠಡಿಯನ್ನು=conference-room+ACCUSATIVE | V ಪ್ರವೇಶಿಸುತ್ತಾಳೆ=enter .
    story.4:
      say: M ನನ್ನಿಂದಾಗಿ=i+because-of | S ನಾವು=we | O ಗ್ರಾಹಕರನ್ನು=client+ACCUSATIVE | V ಕಳೆದುಕೊಂಡೆವೇ=lose+PAST+QUESTION ?
    story.5:
      say: S ಅವರು=he:ಅವರು | T ಹತ್ತು=ten ಗಂಟೆಗೆ=oclock+at | V ಬರಲಿದ್ದಾರೆ=come+FUTURE>expect , | L2 ಆದರೆ=but | M3 ನಿಮ್ಮ=you:ನೀವು+GENITIVE ಬಗ್ಗೆ=about | M3b ಚೆನ್ನಾಗಿ=well | V3 ಗೊತ್ತಿರುವುದರಿಂದ=know+because | S2 ನಾನು=i | O2 ಒಂಬತ್ತು=nine ಎಂದು=QUOTATIVE | V2 ಹೇಳಿದೆ=say+PAST .
      clauses: 2=main 3=under-2
  questions:
    - ಮಿಯಾ ಎಷ್ಟು ತಡವಾಗಿ ಬರುತ್ತಾಳೆ? | ಇಪ್ಪತ್ತು ನಿಮಿಷ. | ಐದು ನಿಮಿಷ. | ಒಂದು ಗಂಟೆ.
    - ಗ್ರಾಹಕರು ಅಲ್ಲಿ ಏಕೆ ಇಲ್ಲ? | ಸಭೆ ಶುರುವಾಗಲು ಇನ್ನೂ ಸಮಯವಿದೆ. | ಅವರು ಆಗಲೇ ಹೊರಟುಹೋಗಿದ್ದಾರೆ. | ಅವರಿಗೆ ರೈಲು ತಪ್ಪಿಹೋಗಿದೆ.

two-sides:
  title: ಎರಡು ಮುಖಗಳು
  patterns:
    contrasting-facts:
      name: ಎರಡು ಸಂಗತಿಗಳ ವ್ಯತ್ಯಾಸ ತೋರಿಸುವುದು
      shape:
        - S C ಆದರೆ , S C
        - S V+ಅರೆ , S V
      notes: whereas-with(-ಅರೆ) parallel-halves
      forms: ಬೆಳೆಯುತ್ತಿದೆ → ಬೆಳೆಯುತ್ತಿದ್ದರೆ
    despite-obstacles:
      name: ಅಡ್ಡಿಯ ನಡುವೆಯೂ ನಿಜವಾಗಿರುವುದು
      shape:
        - M+ಅ ಹೊರತಾಗಿಯೂ S V
        - S V+ಅರೂ S V
      notes: despite-with(ಹೊರತಾಗಿಯೂ) even-if-with(-ಅರೂ)
  sentences:
    contrasting-facts.1:
      say: S2 ಒಮರ್=omar | C2 ಆಶಾವಾದಿ=optimist | V2 ಆದರೆ=be:ಆಗು+if>be+whereas@whereas-with(-ಅರೆ) , | S [ ಅವನ=his ] ಹೆಂಡತಿ=wife | C ನಿರಾಶಾವಾದಿ=pessimist .
      not: ಆದರೆ > ಆಗಲು / ಆಗುವುದು / ಆಗು @whereas-with(-ಅರೆ)
    contrasting-facts.2:
      say: E2 ನನಗೆ=i+DATIVE | S2 ಸಮಕಾಲೀನ=contemporary ವಾಸ್ತುಶಿಲ್ಪ=architecture | V2 ಇಷ್ಟವಾದರೆ=like:ಇಷ್ಟವಾಗು+whereas@whereas-with(-ಅರೆ) , | E [ ನನ್ನ=my ] ಅಣ್ಣನಿಗೆ=older-brother+DATIVE | S ಮಧ್ಯಕಾಲೀನ=medieval ಕೋಟೆಗಳು=castle+PLURAL | C [ ಹೆಚ್ಚು=more ] ಇಷ್ಟ=like:ಇಷ್ಟ>prefer .
      also: (E2 S2) V2 , (E S) C / E S V2 , E2 S2 C
    contrasting-facts.3:
      say: S2 ನಗರದ=urban ಜನಸಂಖ್ಯೆ=population | V2 ಬೆಳೆಯುತ್ತಿದ್ದರೆ=grow+whereas@whereas-with(-ಅರೆ) , | S ಗ್ರಾಮೀಣ=rural ಜನಸಂಖ್ಯೆ=population | V ಕುಗ್ಗುತ್ತಿದೆ=shrink+PROGRESSIVE .
      not: ಬೆಳೆಯುತ್ತಿದ್ದರೆ > ಬೆಳೆಯುತ್ತಿದೆರೆ / ಬೆಳೆಯುವುದನ್ನು / ಬೆಳೆ @whereas-with(ಬೆಳೆಯುತ್ತಿದ್ದರೆ)
    contrasting-facts.4:
      say: E ನಿನಗೆ=you+DATIVE | S ನಿಗದಿತ=fixed ಸಂಬಳ=salary | V ಇದೆ=be>have , | L2 ಆದರೆ=whereas@whereas-with(ಆದರೆ) | S2 ನನ್ನ=my ಆದಾಯ=income | T2 ಪ್ರತಿ=every ತಿಂಗಳು=month | V2 ಬದಲಾಗುತ್ತದೆ=change-intransitive .
      clauses: 2=main
      also: E S V , L2 T2 S2 V2 / (S2 T2) V2 , L2 E S V
    contrasting-facts.5:
      say: S2 ಗೂಬೆಗಳು=owl+PLURAL | T2 ಸಾಮಾನ್ಯವಾಗಿ=usually | T2b ರಾತ್ರಿ=night | V2 ಬೇಟೆಯಾಡಿದರೆ=hunt+whereas@whereas-with(-ಅರೆ) , | S ಹದ್ದುಗಳು=eagle+PLURAL | T ಹಗಲಿನಲ್ಲಿ=daytime+in | V ಬೇಟೆಯಾಡುತ್ತವೆ=hunt .
      also: (S2 T2 T2b) V2 , (S T) V
      not: ಬೇಟೆಯಾಡಿದರೆ > ಬೇಟೆಯಾಡು / ಬೇಟೆಯಾಡುವುದನ್ನು / ಬೇಟೆಯಾಡುರೆ @whereas-with(ಬೇಟೆಯಾಡಿದರೆ)
    despite-obstacles.1:
      say: M ಭಾರೀ=heavy-intense ಮಳೆಯ=rain+GENITIVE ಹೊರತಾಗಿಯೂ=despite@despite-with(ಹೊರತಾಗಿಯೂ) | S [ ಅವಳು=she ] | O [ ತನ್ನ=her:ತನ್ನ ] ಮೊದಲ=first ಮ್ಯಾರಥಾನ್=marathon | V ಮುಗಿಸಿದಳು=finish+PAST .
      also: (S M O) V
      not: ಮಳೆಯ > ಮಳೆಯನ್ನು / ಮಳೆಯಲ್ಲಿ / ಮಳೆಗಿಂತ @postposition-takes-case(ಹೊರತಾಗಿಯೂ,GENITIVE)
    despite-obstacles.2:
      say: O2 ನನ್ನ=my ಕಾದಂಬರಿಯನ್ನು=novel+ACCUSATIVE | S2 ಯಾರೂ=nobody:ಯಾರೂ | V2 ಪ್ರಕಟಿಸದಿದ್ದರೂ=publish+not+even-if@even-if-with(-ಅರೂ) | S [ ನಾನು=i ] | O ಬರೆಯುವುದನ್ನು=write+VERBAL_NOUN | V ಮುಂದುವರಿಸುತ್ತೇನೆ=continue .
      also:
        - (S (O2 S2)-V2) O V
        - (O2 S2) V2 O S V
      not: ಪ್ರಕಟಿಸದಿದ್ದರೂ > ಪ್ರಕಟಿಸಿದರೂ @negative-concord(ಯಾರೂ) / ಪ್ರಕಟಿಸುವುದಿಲ್ಲರೂ / ಪ್ರಕಟಿಸದ @even-if-with(ಪ್ರಕಟಿಸದಿದ್ದರೂ)
    despite-obstacles.3:
      say: S2 ಪಿಂಚಣಿ=pension | C2 ಕಡಿಮೆ=low>modest-small | V2 ಇದ್ದರೂ=be+although>despite@although-with(-ಅರೂ) | S [ ಅವರು=he:ಅವರು ] | T ಯಾವಾಗಲೂ=always | R ನೆರೆಯವರಿಗೆ=neighbor+to | M ಉದಾರವಾಗಿ=generously | V ಸಹಾಯ_ಮಾಡುತ್ತಾರೆ=help .
      also: (S (S2 C2)-V2) (T R M) V / S2 C2 V2 (S T R) M V
    despite-obstacles.4:
      say: S2 ನಿಯಮಗಳು=rule+PLURAL | C2 ಅಸಂಬದ್ಧವಾಗಿ=absurd | V2 ತೋರಿದರೂ=seem+even-if@even-if-with(-ಅರೂ) | S [ ನೀವು=you-plural ] | O [ ಅವುಗಳನ್ನು=they:ಅವು+ACCUSATIVE ] | V ಪಾಲಿಸಬೇಕು=obey+must .
      also: (S S2 C2 V2 O / S2 C2 V2 O S) V
      not: ತೋರಿದರೂ > ತೋರುತ್ತವರೂ / ತೋರಲು / ತೋರುರೂ @even-if-with(ತೋರಿದರೂ)
    despite-obstacles.5:
      say: M ಹಲವು=several ಹಿನ್ನಡೆಗಳ=setback+PLURAL+GENITIVE ಹೊರತಾಗಿಯೂ=despite@despite-with(ಹೊರತಾಗಿಯೂ) | S [ ನಾವು=we ] | Mb ಫಲಿತಾಂಶದ=outcome+GENITIVE ಬಗ್ಗೆ=about | T ಇನ್ನೂ=still | C ಆಶಾವಾದಿಗಳಾಗಿದ್ದೇವೆ=optimistic+be .
      also: (M (S Mb T) / S M (Mb T)) C
    story.1:
      say: S2 ನೀನಾ=nina | O2 ನಕ್ಷತ್ರಗಳನ್ನು=star+PLURAL+ACCUSATIVE | V2 ನೋಡಲು=watch+INFINITIVE | V2b ಬಯಸಿದರೆ=want:ಬಯಸು+whereas , | S ಲಿಯೋ=leo | P ಅಗ್ಗಿಷ್ಟಿಕೆಯ=fireplace+GENITIVE ಪಕ್ಕದಲ್ಲೇ=next-to | V ಇರಲು=stay+INFINITIVE | Vb ಬಯಸುತ್ತಾನೆ=want:ಬಯಸು .
    story.2:
      say: M2 ಒಬ್ಬಳೇ=alone:ಒಬ್ಬಳೇ | V2 ಹೋಗಬೇಕಾದರೂ=go+must+even-if | S ನಾನು=i | O ಬೆಟ್ಟ=hill | V ಹತ್ತುತ್ತೇನೆ=climb>go+up .
    story.3:
      say: M ಕೊರೆಯುವ=icy ಗಾಳಿಯ=wind+GENITIVE ನಡುವೆಯೂ=between+even>despite | S ಲಿಯೋ=leo | T2 ಒಂದೇ_ಸಮನೆ=constantly:ಒಂದೇ_ಸಮನೆ | V2 ಗೊಣಗುತ್ತಾ=grumble+while | O ಅವಳ=her ದೂರದರ್ಶಕವನ್ನು=telescope+ACCUSATIVE | V ಹೊರುತ್ತಾನೆ=carry .
    story.4:
      say: P ಬೆಟ್ಟದ=hill+GENITIVE ತುದಿಯಲ್ಲಿ=top+at | S ಅವನು=he | M2 ದೂರದರ್ಶಕದ=telescope+GENITIVE ಮೂಲಕ=through | V2 ನೋಡಿ=look+CONVERB | M ಬೆರಗಿನಿಂದ=amazement+with | V ಉದ್ಗರಿಸುತ್ತಾನೆ=gasp:ಉದ್ಗರಿಸು .
    story.5:
      say: T ಎರಡು=two ಗಂಟೆಗಳ=hour+PLURAL+GENITIVE ನಂತರ=later | S2 ನೀನಾ=nina | P2 ಮನೆಗೆ=home+to | V2 ಹೋಗಲು=go+INFINITIVE | V2b ಚಡಪಡಿಸಿದರೆ=want:ಚಡಪಡಿಸು+desperately+whereas , | S ಲಿಯೋ=leo | V ಹೊರಡಲು=leave+INFINITIVE | Vb ನಿರಾಕರಿಸುತ್ತಾನೆ=refuse .
  questions:
    - ಬೆಟ್ಟ ಹತ್ತುವಾಗ ಲಿಯೋ ಏನು ಮಾಡುತ್ತಾನೆ? | ದೂರದರ್ಶಕವನ್ನು ಹೊರುತ್ತಾನೆ. | ಹಾಡು ಹೇಳುತ್ತಾನೆ. | ಫೋಟೋ ತೆಗೆಯುತ್ತಾನೆ.
    - ಕೊನೆಗೆ ಯಾರು ಮನೆಗೆ ಹೋಗಲು ಬಯಸುತ್ತಾರೆ? | ನೀನಾ. | ಲಿಯೋ. | ಇಬ್ಬರೂ.
