people-and-things:
  title: ಜನರು ಮತ್ತು ವಸ್ತುಗಳು
  patterns:
    one-who-does:
      name: ಮಾಡುವ ಕೆಲಸದಿಂದ ವರ್ಣಿಸುವುದು
      shape: O V+ಉವ S … V
      notes: relative-by-verb-form(-ಉವ) relative-before-noun
      forms:
        - ಮಾಡು → ಮಾಡುವ
        - ಹೋಗು → ಹೋಗುವ
    thing-acted-on:
      name: ವಸ್ತುವನ್ನು ಅದಕ್ಕೆ ಮಾಡಿದ ಕ್ರಿಯೆಯಿಂದ ವರ್ಣಿಸುವುದು
      shape: S V+ದ O … V
      notes: relative-by-verb-form(-ದ) relative-before-noun
      forms:
        - ಮಾಡು → ಮಾಡಿದ
        - ಕಳುಹಿಸು → ಕಳುಹಿಸಿದ
        - ಕೊಡು → ಕೊಟ್ಟ
  sentences:
    one-who-does.1:
      say: O2 ಹಳೆಯ=old ಬೈಕುಗಳನ್ನು=motorcycle+PLURAL+ACCUSATIVE | V2 ರಿಪೇರಿ_ಮಾಡುವ=repair+RELATIVE@relative-by-verb-form(ಮಾಡುವ) | S [ ಒಬ್ಬ=INDEFINITE ] ಮೆಕ್ಯಾನಿಕ್=mechanic | E ನನಗೆ=i+DATIVE | V ಗೊತ್ತು=know-person:ಗೊತ್ತಿರು .
      clauses: 2=in-S
      also:
        - E O2 V2 S V
        - ನನಗೆ ಒಬ್ಬ ಹಳೆಯ ಬೈಕುಗಳನ್ನು ರಿಪೇರಿ ಮಾಡುವ ಮೆಕ್ಯಾನಿಕ್ ಗೊತ್ತು.
        - ನನಗೆ ಹಳೆಯ ಬೈಕುಗಳನ್ನು ರಿಪೇರಿ ಮಾಡುವ ಮೆಕ್ಯಾನಿಕ್ ಒಬ್ಬ ಗೊತ್ತು.
        - ಹಳೆಯ ಬೈಕುಗಳನ್ನು ರಿಪೇರಿ ಮಾಡುವ ಮೆಕ್ಯಾನಿಕ್ ಒಬ್ಬ ನನಗೆ ಗೊತ್ತು.
        - ನನಗೆ ಒಬ್ಬ ಮೆಕ್ಯಾನಿಕ್ ಗೊತ್ತು, ಹಳೆಯ ಬೈಕುಗಳನ್ನು ರಿಪೇರಿ ಮಾಡುತ್ತಾನೆ.
      not: ರಿಪೇರಿ_ಮಾಡುವ > ರಿಪೇರಿ_ಮಾಡುತ್ತಾನೆ / ಯಾರು ರಿಪೇರಿ_ಮಾಡುತ್ತಾನೆ / ರಿಪೇರಿ_ಮಾಡು @relative-by-verb-form(ಮಾಡುವ)
    one-who-does.2:
      say: P2 ಮಹಡಿಯಲ್ಲಿ=upstairs | V2 ವಾಸಿಸುವ=live+RELATIVE@relative-by-verb-form(ವಾಸಿಸುವ) | S ಮಹಿಳೆ=woman | C [ ಒಬ್ಬ=INDEFINITE ] ವಾಸ್ತುಶಿಲ್ಪಿ=architect .
      clauses: 2=in-S
      not: ವಾಸಿಸುವ > ವಾಸಿಸುತ್ತಾಳೆ / ಯಾರು ವಾಸಿಸುತ್ತಾಳೆ / ವಾಸಿಸಲು @relative-by-verb-form(ವಾಸಿಸುವ)
    one-who-does.3:
      say: S ಇದು=this:ಇದು | P2 ದ್ವೀಪಕ್ಕೆ=island+to | V2 ಹೋಗುವ=go+RELATIVE@relative-by-verb-form(ಹೋಗುವ) | C ಫೆರಿಯೇ=ferry+QUESTION ?
      clauses: 2=in-C
      also: P2 V2 C S
    one-who-does.4:
      say: E [ ನಮಗೆ=we+DATIVE ] | O2 ಎರಡು=two ಭಾಷೆಗಳನ್ನು=language+PLURAL+ACCUSATIVE | M2 ನಿರರ್ಗಳವಾಗಿ=fluently | V2 ಮಾತನಾಡುವ=speak+RELATIVE@relative-by-verb-form(ಮಾತನಾಡುವ) | S ಸ್ವಯಂಸೇವಕರು=volunteer+PLURAL | V ಬೇಕು=need .
      clauses: 2=in-S
      also: (E (O2 M2)-V2-S) V
    one-who-does.5:
      say: E [ ನನ್ನ=my ] ನೆರೆಯವರ=neighbor+GENITIVE ಬಳಿ=near:ಬಳಿ>with | T2 ರಾತ್ರಿಯಿಡೀ=night+all | V2 ಬೊಗಳುವ=bark+RELATIVE@relative-by-verb-form(ಬೊಗಳುವ) | S [ ಒಂದು=INDEFINITE ] ನಾಯಿಮರಿ=puppy | V ಇದೆ=be>have .
      clauses: 2=in-S
      also:
        - T2 V2 S E V
        - ನನ್ನ ನೆರೆಯವರ ಬಳಿ ಒಂದು ರಾತ್ರಿಯಿಡೀ ಬೊಗಳುವ ನಾಯಿಮರಿ ಇದೆ.
        - ನನ್ನ ನೆರೆಯವರ ಬಳಿ ರಾತ್ರಿಯಿಡೀ ಬೊಗಳುವ ನಾಯಿಮರಿ ಒಂದು ಇದೆ.
      not: ಬೊಗಳುವ > ಬೊಗಳು / ಬೊಗಳುವುದು / ಯಾವುದು ಬೊಗಳು @relative-by-verb-form(ಬೊಗಳುವ)
    thing-acted-on.1:
      say: S2 ಟಾಮ್=tom | V2 ಬೇಕ್_ಮಾಡಿದ=bake+PAST+RELATIVE@relative-by-verb-form(ಮಾಡಿದ) | S ಪೈ=pie | C ರುಚಿಕರವಾಗಿದೆ=delicious+be .
      clauses: 2=in-S
      not: ಬೇಕ್_ಮಾಡಿದ > ಬೇಕ್_ಮಾಡಿದನು / ಬೇಕ್_ಮಾಡಲು / ಬೇಕ್_ಮಾಡು @relative-by-verb-form(ಮಾಡಿದ)
    thing-acted-on.2:
      say: S2 ನೀವು=you:ನೀವು | V2 ಕಳುಹಿಸಿದ=send+PAST+RELATIVE@relative-by-verb-form(ಕಳುಹಿಸಿದ) | O ದಾಖಲೆಯನ್ನು=document+ACCUSATIVE | E [ ನನಗೆ=i+DATIVE ] | V ತೆರೆಯಲು=open+INFINITIVE | Vb ಆಗುತ್ತಿಲ್ಲ=can:ಆಗು+not .
      clauses: 2=in-O
      also: (E S2 V2 O V / S2 V2 O V E) Vb
      not: ಕಳುಹಿಸಿದ > ಕಳುಹಿಸಿದಿರಿ / ಕಳುಹಿಸಲು / ಕಳುಹಿಸು @relative-by-verb-form(ಕಳುಹಿಸಿದ)
    thing-acted-on.3:
      say: S2 ಒಮರ್=omar | R2 [ ತನಗೆ=self+to>she ] | V2 ಕೊಟ್ಟ=give+PAST+RELATIVE@relative-by-verb-form(ಕೊಟ್ಟ) | O ಸರವನ್ನು=necklace+ACCUSATIVE | S ಸಾರಾ=sara | V ಧರಿಸಿದ್ದಾಳೆ=wear+PERFECT .
      clauses: 2=in-O
      also: (S (S2 R2)-V2-O) V
    thing-acted-on.4:
      say: S2 ನಾವು=we | V2 ನೇಮಿಸಿದ=hire+PAST+RELATIVE@relative-by-verb-form(ನೇಮಿಸಿದ) | S ಲೆಕ್ಕಿಗ=accountant | C ತುಂಬಾ=very ವಿಶ್ವಾಸಾರ್ಹ=reliable [ ವ್ಯಕ್ತಿ=person ] .
      clauses: 2=in-S
      not: ನೇಮಿಸಿದ > ನೇಮಿಸಿದೆವು / ಯಾರನ್ನು ನೇಮಿಸಿದೆವು / ನೇಮಿಸಿ @relative-by-verb-form(ನೇಮಿಸಿದ)
    thing-acted-on.5:
      say: S2 ನೀನು=you | V2 ಖರೀದಿಸಿದ=buy+PAST+RELATIVE@relative-by-verb-form(ಖರೀದಿಸಿದ) | S ಸ್ಮರಣಿಕೆಗಳು=souvenir+PLURAL | P ಎಲ್ಲಿ=where | V [ ಇವೆ=be ] ?
      clauses: 2=in-S
      also: P V S2 V2 S
    story.1:
      say: T2 ಕಳೆದ=last-previous ಚಳಿಗಾಲದಲ್ಲಿ=winter+in | S2 ತಾನು=self>she | V2 ಹೆಣೆದ=knit+PAST+RELATIVE | S ಕೈಗವಸುಗಳು=glove+PLURAL | E ಮಿಯಾಗೆ=mia+DATIVE | V ಸಿಗುತ್ತಿಲ್ಲ=find+not .
      clauses: 2=in-S
    story.2:
      say: S ಅವಳು=she | O2 ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | V2 ಗಮನಿಸುವ=notice+RELATIVE | O ನೆರೆಮನೆಯ=neighbor:ನೆರೆಮನೆ+GENITIVE ಸಿಲ್ವಾ_ಅವರನ್ನು=mr-silva+ACCUSATIVE | V ಕೇಳುತ್ತಾಳೆ=ask .
      clauses: 2=in-O
    story.3:
      say: O2 ಮೃದುವಾದ=soft , ಬೆಚ್ಚಗಿನ=warm ವಸ್ತುಗಳನ್ನು=thing+PLURAL+ACCUSATIVE | V2 ಕದಿಯುವ=steal+RELATIVE | S ಒಬ್ಬ=INDEFINITE ಕಳ್ಳಿ=thief+FEMININE | E ನನಗೆ=i+DATIVE | V ಗೊತ್ತು=know-person:ಗೊತ್ತಿರು .
      clauses: 2=in-S
    story.4:
      say: P ಅವರ=his:ಅವರ ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ=basement+in | S ಮೂರು=three ಪುಟ್ಟ=tiny ಬೆಕ್ಕಿನ_ಮರಿಗಳು=kitten+PLURAL | Pb ಕೈಗವಸುಗಳ=glove+PLURAL+GENITIVE ಮೇಲೆ=on | V ಮಲಗಿವೆ=sleep .
    story.5:
      say: S ಮಿಯಾ=mia | O2 ಅವುಗಳ=their:ಅವುಗಳ ತಾಯಿಯನ್ನು=mother+ACCUSATIVE | V2 ಕ್ಷಮಿಸಿ=forgive+CONVERB , | R ಅದಕ್ಕೆ=it+to>she | O ಒಂದು=INDEFINITE ಸ್ಕಾರ್ಫ್=scarf ಕೂಡ=also | V ತಂದುಕೊಡುತ್ತಾಳೆ=bring+give .
  questions:
    - ಕೈಗವಸುಗಳು ಎಲ್ಲಿವೆ? | ನೆಲಮಾಳಿಗೆಯಲ್ಲಿ. | ತೋಟದಲ್ಲಿ. | ಮಂಚದ ಕೆಳಗೆ.
    - ಮಿಯಾ ತಾಯಿ ಬೆಕ್ಕಿಗೆ ಏನು ತಂದುಕೊಡುತ್ತಾಳೆ? | ಸ್ಕಾರ್ಫ್. | ಸ್ವಲ್ಪ ಹಾಲು. | ದಿಂಬು.

arrangements:
  title: ಏರ್ಪಾಡುಗಳು
  patterns:
    real-condition:
      name: ಷರತ್ತು ಈಡೇರಿದರೆ ಏನಾಗುತ್ತದೆ ಎಂದು ಹೇಳುವುದು
      shape: S V+ಅರೆ S O V
      notes: condition-with(-ಅರೆ) clause-before-main
      forms:
        - ಮಾಡು → ಮಾಡಿದರೆ
        - ಬರು → ಬಂದರೆ
        - ಹೊಂದು → ಹೊಂದದಿದ್ದರೆ
    exception-or-requirement:
      name: ಏಕೈಕ ಅಪವಾದ ಅಥವಾ ಷರತ್ತನ್ನು ಹೇಳುವುದು
      shape:
        - V+ಅದ ಹೊರತು S V+ಉವುದಿಲ್ಲ
        - V+ಅರೆ ಸಾಕು , S V
      notes: unless-with(ಹೊರತು) provided-with(-ಅರೆ_ಸಾಕು)
      forms:
        - ಇಲ್ಲ → ಇಲ್ಲದ ಹೊರತು
        - ಓಡಿಸು → ಓಡಿಸುವುದಾದರೆ
  sentences:
    real-condition.1:
      say: T2 ನಾಳೆ=tomorrow | V2 ಮಳೆ_ಬಂದರೆ=rain-verb+if@condition-with(-ಅರೆ) | S [ ನಾವು=we ] | O ಪಿಕ್ನಿಕ್=picnic | V ರದ್ದುಮಾಡುತ್ತೇವೆ=cancel .
      also: (T2-V2 S O) V / V2 (S T2) O V
      not: ಮಳೆ_ಬಂದರೆ > ಮಳೆ_ಬರುತ್ತದರೆ / ಮಳೆ_ಬರುರೆ / ಮಳೆ_ಬರುವುದು @condition-with(ಬಂದರೆ)
    real-condition.2:
      say: S2 [ ನೀವು=you:ನೀವು ] | T2 ಇಂದು=today | V2 ನೋಂದಾಯಿಸಿದರೆ=register+if@condition-with(-ಅರೆ) | E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | S ರಿಯಾಯಿತಿ=discount | V ಸಿಗುತ್ತದೆ=get:ಸಿಗು .
      also: ((S2 T2) V2 (E S) / E T2 V2 S) V
      not: ನೋಂದಾಯಿಸಿದರೆ > ನೋಂದಾಯಿಸುತ್ತೀರರೆ / ನೋಂದಾಯಿಸುರೆ / ನೋಂದಾಯಿಸುವುದು @condition-with(ನೋಂದಾಯಿಸಿದರೆ)
    real-condition.3:
      say: S2 ನೋವು=pain | V2 ಹೆಚ್ಚಾದರೆ=more+become+if>bad+become+if@condition-with(-ಅರೆ) | T ತಕ್ಷಣ=immediately | R [ ನನಗೆ=i+DATIVE ] | V ಫೋನ್_ಮಾಡಿ=call+IMPERATIVE .
      also:
        - S2 V2 R T V / (T R) V , S2 V2
        - R S2 V2 T V
    real-condition.4:
      say: E2 ಲಿಯೋಗೆ=leo+DATIVE | S2 ವೀಸಾ=visa | V2 ಸಿಕ್ಕಿದರೆ=get:ಸಿಗು+if@condition-with(-ಅರೆ) | S [ ಅವನು=he ] | P ಭಾರತಕ್ಕೆ=india+to | V ಹಾರುತ್ತಾನೆ=fly .
      also: (E2 S2) V2 (S P) V
    real-condition.5:
      say: S2 ಚಪ್ಪಲಿಗಳು=sandal+PLURAL | V2 ಹೊಂದದಿದ್ದರೆ=fit+not+if@condition-with(-ಅದಿದ್ದರೆ) | E [ ನನಗೆ=i+DATIVE ] | S ಮರುಪಾವತಿ=refund | V ಸಿಗುತ್ತದೆಯೇ=get:ಸಿಗು+QUESTION ?
      also:
        - E S2 V2 S V / S2 E V2 S V
        - S2 V2 S E V
      not: ಹೊಂದದಿದ್ದರೆ > ಹೊಂದಿದರೆ ಇಲ್ಲ / ಇಲ್ಲ ಹೊಂದಿದರೆ @negative-in-verb / ಹೊಂದುವುದಿಲ್ಲರೆ @condition-with(ಹೊಂದದಿದ್ದರೆ)
    exception-or-requirement.1:
      say: S2 ತುರ್ತು=urgent [ ವಿಷಯ=matter ] | V2 ಇಲ್ಲದ=be+not | L2 ಹೊರತು=unless@unless-with(ಹೊರತು) | S [ ನಾನು=i ] | R [ ನಿನಗೆ=you+DATIVE ] | V ಫೋನ್_ಮಾಡುವುದಿಲ್ಲ=call+not .
      also: (S2-V2-L2 S R) V
      not: ಇಲ್ಲದ ಹೊರತು > ಹೊರತು ಇಲ್ಲದ @linker-last / ಇಲ್ಲ ಹೊರತು / ಇದೆ ಹೊರತು @fixed-pair(ಇಲ್ಲದ,ಹೊರತು)
    exception-or-requirement.2:
      say: M2 ಎಚ್ಚರಿಕೆಯಿಂದ=carefully | V2 ಓಡಿಸುವುದಾದರೆ=drive+if>drive+as-long-as@provided-with(-ಉವುದಾದರೆ) | S [ ನೀನು=you ] | O ನನ್ನ=my ವ್ಯಾನನ್ನು=van+ACCUSATIVE | V ತೆಗೆದುಕೊಳ್ಳಬಹುದು=take+may-allowed>borrow+may-allowed .
      also: (M2-V2 S O) V
      not: ಓಡಿಸುವುದಾದರೆ > ಓಡಿಸುವುದು / ಓಡಿಸುತ್ತೀಯರೆ @provided-with(-ಉವುದಾದರೆ) / ಓಡುವುದಾದರೆ @transitive-pair(ಓಡು,ಓಡಿಸು)
    exception-or-requirement.3:
      say: S2 ಬುಕಿಂಗ್=reservation | V2 ಇಲ್ಲದ=be+not>have | L2 ಹೊರತು=unless@unless-with(ಹೊರತು) | E [ ನಮಗೆ=we+DATIVE ] | S ಟೇಬಲ್=table:ಟೇಬಲ್ | V ಸಿಗುವುದಿಲ್ಲ=get:ಸಿಗು+not .
      also: (S2-V2-L2 E S) V
      not: ಇಲ್ಲದ ಹೊರತು > ಹೊರತು ಇಲ್ಲದ @linker-last / ಇಲ್ಲ ಹೊರತು / ಇರಲು ಹೊರತು @fixed-pair(ಇಲ್ಲದ,ಹೊರತು)
    exception-or-requirement.4:
      say: C2 ಸ್ವಚ್ಛವಾಗಿದ್ದರೆ=clean+be+if | L2 [ ಸಾಕು=enough:ಸಾಕು>as-long-as@provided-with(-ಅರೆ_ಸಾಕು) ] , | S ಯಾವ=which>any ಹಾಸ್ಟೆಲ್=hostel ಆದರೂ=even-if>any | C ಪರವಾಗಿಲ್ಲ=fine-acceptable .
      also:
        - S C , C2 L2
        - S C2 L2 , C
        - ಯಾವ ಹಾಸ್ಟೆಲ್ ಆದರೂ ಸ್ವಚ್ಛವಾಗಿದ್ದರೆ ಸಾಕು.
    exception-or-requirement.5:
      say: S2 ಬಿರುಗಾಳಿ=storm | V2 ಇಲ್ಲದಿದ್ದರೆ=exist+not+if>exist+unless@unless-with(ಇಲ್ಲದಿದ್ದರೆ) | S ವಾದ್ಯವೃಂದ=orchestra | P ಹೊರಾಂಗಣದಲ್ಲಿ=outdoors | V ನುಡಿಸುತ್ತದೆ=play-music .
      also: (S2-V2 S P) V / S P V , S2 V2
    story.1:
      say: T2 ಶನಿವಾರ=saturday | S2 ನೀನು=you | V2 ಮಗುವನ್ನು_ನೋಡಿಕೊಂಡರೆ=babysit+if , | S ನಾನು=i | R ನಿನಗೆ=you+DATIVE | O ರಾತ್ರಿಯ_ಊಟ=dinner | V ತಯಾರಿಸಿಕೊಡುತ್ತೇನೆ=prepare+give>cook .
    story.2:
      say: S ನೀನಾ=nina | V ಹಿಂಜರಿಯುತ್ತಾಳೆ=hesitate , | L2 ಏಕೆಂದರೆ=because | S2 ಅವನ=his ಭಯಂಕರ=horrible ಎಲೆಕೋಸು=cabbage ಸೂಪ್=soup | E2 ಅವಳಿಗೆ=she+DATIVE | T2 ಇನ್ನೂ=still | V2 ನೆನಪಿದೆ=remember:ನೆನಪಿರು .
    story.3:
      say: S2 ನೀನು=you | V2 ಸಹಾಯ_ಮಾಡದಿದ್ದರೆ=help+not+if>help+unless | E ನನಗೆ=i+DATIVE ಮತ್ತು=and ಸಾರಾಗೆ=sara+DATIVE | S ಜಾಝ್=jazz ಸಂಗೀತ_ಕಛೇರಿ=concert | V ತಪ್ಪಿಹೋಗುತ್ತದೆ=miss-event:ತಪ್ಪಿಹೋಗು .
    story.4:
      say: S2 ನೀನು=you | V3 ಅಡುಗೆ_ಮಾಡುವುದಿಲ್ಲ=cook+not | L3 ಎಂದು=that-clause | V2 ಮಾತು_ಕೊಟ್ಟರೆ=promise+if | L2 ಮಾತ್ರ=only>as-long-as | S ನಾನು=i | V ಬರುತ್ತೇನೆ=come !
      clauses: 3=O2
    story.5:
      say: T ಶನಿವಾರ=saturday | S ಒಮರ್=omar | O ಪಿಜ್ಜಾ=pizza | V ಆರ್ಡರ್_ಮಾಡುತ್ತಾನೆ=order , | S2 ಅವನ=his ಮಗಳು=daughter | R2 ನೀನಾಗೆ=nina+to | M2 ಆತ್ಮೀಯವಾಗಿ=warmly | V2 ಧನ್ಯವಾದ_ಹೇಳುತ್ತಾಳೆ=thank .
      clauses: 2=main
  questions:
    - ಒಮರ್ ಮತ್ತು ಸಾರಾ ಎಲ್ಲಿಗೆ ಹೋಗಲು ಬಯಸುತ್ತಾರೆ? | ಸಂಗೀತ ಕಛೇರಿಗೆ. | ಮದುವೆಗೆ. | ರೆಸ್ಟೋರೆಂಟಿಗೆ.
    - ಒಮರ್ ಏನೆಂದು ಮಾತು ಕೊಡಬೇಕು? | ಅಡುಗೆ ಮಾಡುವುದಿಲ್ಲ ಎಂದು. | ತಡ ಮಾಡುವುದಿಲ್ಲ ಎಂದು. | ಹಾಡುವುದಿಲ್ಲ ಎಂದು.

what-happened:
  title: ಏನಾಯಿತು
  patterns:
    background-and-event:
      name: ಘಟನೆಯ ವೇಳೆ ಏನು ನಡೆಯುತ್ತಿತ್ತು ಎಂದು ಹೇಳುವುದು
      shape: S O V+ಉತ್ತಿದ್ದಾಗ S V
      notes: when-with(-ಆಗ) progressive-with(-ಉತ್ತಿರು) clause-before-main
      forms:
        - ಮಾಡು → ಮಾಡುತ್ತಿದ್ದಾಗ
        - ಆಡು → ಆಡುತ್ತಿದ್ದಾಗ
    before-after-doing:
      name: ಒಂದು ಕ್ರಿಯೆಯ ಮೊದಲು ಅಥವಾ ನಂತರ ಇನ್ನೊಂದು
      shape:
        - O V+ಉವ ಮೊದಲು O V
        - O V+ದ ನಂತರ O V
      notes: before-with(ಮೊದಲು) after-with(ನಂತರ) linker-last
      forms:
        - ಮಾಡು → ಮಾಡುವ ಮೊದಲು
        - ಮಾಡು → ಮಾಡಿದ ನಂತರ
  sentences:
    background-and-event.1:
      say: S2 [ ನಾನು=i ] | O2 ಅಂಗಿ=shirt | V2 ಇಸ್ತ್ರಿ_ಮಾಡುತ್ತಿದ್ದಾಗ=iron-verb+PROGRESSIVE+when-link@background-and-event(ಮಾಡುತ್ತಿದ್ದಾಗ,ರಿಂಗಾಯಿತು) | S ಫೋನ್=phone | V ರಿಂಗಾಯಿತು=ring-verb:ರಿಂಗಾಗು+PAST .
      also: S S2 O2 V2 V
      not: ಇಸ್ತ್ರಿ_ಮಾಡುತ್ತಿದ್ದಾಗ > ಇಸ್ತ್ರಿ_ಮಾಡುತ್ತಿದ್ದ ಯಾವಾಗ / ಯಾವಾಗ ಇಸ್ತ್ರಿ_ಮಾಡುತ್ತಿದ್ದ / ಇಸ್ತ್ರಿ_ಮಾಡುತ್ತಾ @when-with(-ಆಗ)
    background-and-event.2:
      say: O2 ಟೆನಿಸ್=tennis | V2 ಆಡುತ್ತಿದ್ದಾಗ=play+while@background-and-event(ಆಡುತ್ತಿದ್ದಾಗ,ಪೆಟ್ಟಾಯಿತು) | P ನೀನಾಳ=nina+GENITIVE ಮಣಿಕಟ್ಟಿಗೆ=wrist+DATIVE | V ಪೆಟ್ಟಾಯಿತು=hurt-injure:ಪೆಟ್ಟಾಗು+PAST .
      also: P O2 V2 V
    background-and-event.3:
      say: S2 [ ನಾವು=we ] | O2 ಸೇತುವೆ=bridge | V2 ದಾಟುತ್ತಿದ್ದಾಗ=cross+PROGRESSIVE+when-link@background-and-event(ದಾಟುತ್ತಿದ್ದಾಗ,ನಿಂತಿತು) | S ಎಂಜಿನ್=engine | V ನಿಂತಿತು=stop+PAST .
      also: S S2 O2 V2 V
      not: ದಾಟುತ್ತಿದ್ದಾಗ > ದಾಟುತ್ತಿದ್ದ ಯಾವಾಗ / ದಾಟುತ್ತಿದ್ದೆವಾಗ / ದಾಟುವುದು @when-with(-ಆಗ)
    background-and-event.4:
      say: S2 ಎಲ್ಲರೂ=everyone | V2 ಮಲಗಿದ್ದಾಗ=sleep+while@background-and-event(ಮಲಗಿದ್ದಾಗ,ನುಗ್ಗಿದನು) | S [ ಒಬ್ಬ=INDEFINITE ] ಕಳ್ಳ=burglar | P ಮನೆಗೆ=house+to | V ನುಗ್ಗಿದನು=enter:ನುಗ್ಗು+PAST .
      also: (S2-V2 S P) V
    background-and-event.5:
      say: S2 ಸ್ಫೋಟದ=explosion+GENITIVE ಸದ್ದು=noise | V2 ಕೇಳಿಸಿದಾಗ=hear+when-link | S [ ನೀವು=you:ನೀವು ] | O ಏನು=what | V ಮಾಡುತ್ತಿದ್ದಿರಿ=do+IMPERFECT@background-and-event(ಮಾಡುತ್ತಿದ್ದಿರಿ,ಕೇಳಿಸಿದಾಗ) ?
      also: S S2 V2 O V / S O V , S2 V2
      not: ಮಾಡುತ್ತಿದ್ದಿರಿ > ಮಾಡುತ್ತಿದ್ದೀರಿ @tense-matches-time / ಮಾಡುತ್ತಿತ್ತು / ಮಾಡುತ್ತಿದ್ದನು @verb-agrees
    before-after-doing.1:
      say: O2 ಗಾಯವನ್ನು=wound+ACCUSATIVE | V2 ಮುಟ್ಟುವ=touch+PARTICIPLE | L2 ಮೊದಲು=before@before-with(ಮೊದಲು) | O [ ನಿನ್ನ=your ] ಕೈಗಳನ್ನು=hand+PLURAL+ACCUSATIVE | V ತೊಳೆದುಕೋ=wash+REFLEXIVE+IMPERATIVE .
      also:
        - O V , O2 V2 L2
        - O O2 V2 L2 V
      not: ಮುಟ್ಟುವ ಮೊದಲು > ಮುಟ್ಟಿದ ಮೊದಲು / ಮುಟ್ಟುತ್ತೀಯ ಮೊದಲು @fixed-pair(-ಉವ,ಮೊದಲು) / ಮೊದಲು ಮುಟ್ಟುವ @linker-last
    before-after-doing.2:
      say: O2 ಸೂಟ್‌ಕೇಸ್=suitcase | V2 ಬಿಚ್ಚಿದ=unpack+PAST+PARTICIPLE | L2 ನಂತರ=after@after-with(ನಂತರ) | S ಮಿಯಾ=mia | O [ ಒಂದು=INDEFINITE ] ಕಿರುನಿದ್ದೆ=nap | V ಮಾಡಿದಳು=do+PAST>take .
      also: S O2 V2 L2 O V
      not: ಬಿಚ್ಚಿದ > ಬಿಚ್ಚುವ / ಬಿಚ್ಚಲು / ಬಿಚ್ಚು @fixed-pair(-ದ,ನಂತರ)
    before-after-doing.3:
      say: V2 ಮೀನು_ಹಿಡಿಯಲು=fish-verb ಹೋಗುವ=go+PARTICIPLE | L2 ಮೊದಲು=before@before-with(ಮೊದಲು) | S [ ನಾನು=i ] | T ಯಾವಾಗಲೂ=always | O [ ಹವಾಮಾನ=climate>forecast ] ಮುನ್ಸೂಚನೆಯನ್ನು=forecast+ACCUSATIVE | V ನೋಡುತ್ತೇನೆ=look>check .
      also: (V2-L2 S T O) V
    before-after-doing.4:
      say: S2 ಬೆಣ್ಣೆ=butter | V2 ಕರಗಿದ=melt+PAST+PARTICIPLE | L2 ನಂತರ=after@after-with(ನಂತರ) | O ಉಳಿದ=other:ಉಳಿದ ಪದಾರ್ಥಗಳನ್ನು=ingredient+PLURAL+ACCUSATIVE | V ಸೇರಿಸು=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: ಕರಗಿದ > ಕರಗುವ / ಕರಗಲು / ಕರಗು @fixed-pair(-ದ,ನಂತರ)
    before-after-doing.5:
      say: V2 ಸಹಿ_ಹಾಕುವ=sign+PARTICIPLE | L2 ಮೊದಲು=before@before-with(ಮೊದಲು) | S [ ಅವರು=they ] | O ಒಪ್ಪಂದದ=agreement+GENITIVE ಬಗ್ಗೆ=about | V ಚರ್ಚಿಸಿದರು=discuss+PAST .
      also: (V2-L2 S O) V
    story.1:
      say: S ಲಿಯೋ=leo | M2 ಮಿಯಾಳ=mia+GENITIVE ಜೊತೆ=with | P2 ವಿಮಾನ_ನಿಲ್ದಾಣದಲ್ಲಿ=airport+at | V2 ಕಾಯುತ್ತಿದ್ದಾಗ=wait+PROGRESSIVE+when-link | O ಒಂದು=INDEFINITE ಸಮಸ್ಯೆಯನ್ನು=problem+ACCUSATIVE | V ಗಮನಿಸಿದನು=notice+PAST .
    story.2:
      say: P2 ಮನೆಯಿಂದ=home+from | V2 ಹೊರಡುವ=leave+PARTICIPLE | L2 ಮೊದಲು=before | O ಪಾಸ್‌ಪೋರ್ಟನ್ನು=passport+ACCUSATIVE | P ಸುರಕ್ಷಿತ=safe ಸ್ಥಳದಲ್ಲಿ=place+in | V ಇಟ್ಟಿದ್ದೆ=put+i+PAST , | L3 ಆದರೆ=but | P3@fragment-alone ಎಲ್ಲಿ=where ?
      clauses: 3=main
    story.3:
      say: O2 ಅವನ=his ಎಲ್ಲಾ=all ಲಗೇಜನ್ನೂ=luggage+ACCUSATIVE | V2 ಜಾಲಾಡಿದ=search-through+PAST+PARTICIPLE | L2 ನಂತರ=after | S ಮಿಯಾ=mia | V3 ನಿಟ್ಟುಸಿರು_ಬಿಟ್ಟು=sigh+CONVERB | V ಕುಳಿತುಕೊಂಡಳು=sit-down+PAST .
    story.4:
      say: S2 ಲಿಯೋ=leo | R2 ಟ್ಯಾಕ್ಸಿಗೆ=taxi+to | V2 ಫೋನ್_ಮಾಡುತ್ತಿದ್ದಾಗ=call+PROGRESSIVE+when-link | S ಅವಳು=she | M ಇದ್ದಕ್ಕಿದ್ದಂತೆ=suddenly | V ಕಿಸಕ್ಕನೆ_ನಕ್ಕಳು=giggle+PAST .
    story.5:
      say: P ನಿನ್ನ=your ಇನ್ನೊಂದು=other:ಇನ್ನೊಂದು ಕೈಯಲ್ಲಿ=hand+in | O ಏನು=what | V ಹಿಡಿದುಕೊಂಡಿದ್ದೀಯ=hold+you ?
  questions:
    - ಪಾಸ್‌ಪೋರ್ಟ್ ಎಲ್ಲಿತ್ತು? | ಲಿಯೋನ ಕೈಯಲ್ಲಿ. | ಲಿಯೋನ ಲಗೇಜಿನಲ್ಲಿ. | ಲಿಯೋನ ಮನೆಯಲ್ಲಿ.
    - ಮಿಯಾ ನಕ್ಕಾಗ ಲಿಯೋ ಏನು ಮಾಡುತ್ತಿದ್ದನು? | ಟ್ಯಾಕ್ಸಿಗೆ ಫೋನ್ ಮಾಡುತ್ತಿದ್ದನು. | ಟಿಕೆಟ್ ಖರೀದಿಸುತ್ತಿದ್ದನು. | ಸೂಟ್‌ಕೇಸ್ ತೆರೆಯುತ್ತಿದ್ದನು.

goals:
  title: ಗುರಿಗಳು
  patterns:
    own-purpose:
      name: ಯಾವ ಉದ್ದೇಶಕ್ಕಾಗಿ ಎಂದು ಹೇಳುವುದು
      shape:
        - S O V+ಅಲು O V
        - S O V+ಉವ ಸಲುವಾಗಿ V
      notes: purpose-with(-ಅಲು) purpose-with(ಸಲುವಾಗಿ)
      forms:
        - ನೋಡು → ನೋಡಲು
        - ಪಡೆ → ಪಡೆಯಲು, ಪಡೆಯುವ ಸಲುವಾಗಿ
    purpose-for-others:
      name: ಇನ್ನೊಬ್ಬರಿಗಾಗಿ ಏನನ್ನಾದರೂ ಮಾಡುವುದು
      shape:
        - S V+ಉವಂತೆ … V
        - S V+ಅಲಿ ಎಂದು S V
      notes: purpose-for-other-with(-ಅಂತೆ) purpose-for-other-with(-ಅಲಿ_ಎಂದು)
      forms:
        - ಬೀಳು → ಬೀಳುವಂತೆ, ಬೀಳದಂತೆ
        - ಮಲಗು → ಮಲಗಲಿ ಎಂದು
  sentences:
    own-purpose.1:
      say: S ಟಾಮ್=tom | O2 [ ಒಂದು=INDEFINITE ] ರೆಸ್ಟೋರೆಂಟ್=restaurant | V2 ತೆರೆಯಲು=open+so-that@purpose-with(-ಅಲು) | O ಹಣ=money | V ಕೂಡಿಡುತ್ತಿದ್ದಾನೆ=save-money+PROGRESSIVE .
      also:
        - O2 V2 S O V
        - S O O2 V2 V
      not: ತೆರೆಯಲು > ತೆರೆ / ತೆರೆಯುವುದು / ತೆರೆಯುತ್ತಾನೆ @purpose-with(-ಅಲು)
    own-purpose.2:
      say: O2 ಒತ್ತಡ=stress | V2 ಕಡಿಮೆ_ಮಾಡಲು=reduce+so-that@purpose-with(-ಅಲು) | S [ ನಾನು=i ] | O ಯೋಗ=yoga | V ಮಾಡುತ್ತೇನೆ=do .
      also: S (O2-V2 O) V
    own-purpose.3:
      say: S ನೀನಾ=nina | O2 ವಿದ್ಯಾರ್ಥಿವೇತನ=scholarship | V2 ಪಡೆಯುವ=get+PARTICIPLE | L2 ಸಲುವಾಗಿ=so-that@purpose-with(ಸಲುವಾಗಿ) | M ಕಷ್ಟಪಟ್ಟು=hard-adv | V ಓದುತ್ತಿದ್ದಾಳೆ=study+PROGRESSIVE .
      also: O2 V2 L2 (S M) V
      not: ಪಡೆಯುವ > ಪಡೆ / ಪಡೆಯುತ್ತಾಳೆ / ಪಡೆದು @verb-form-before(ಸಲುವಾಗಿ,PARTICIPLE)
    own-purpose.4:
      say: O2 ಸೂರ್ಯೋದಯ=sunrise | V2 ನೋಡಲು=watch+so-that@purpose-with(-ಅಲು) | S [ ನಾವು=we ] | O ಬೆಟ್ಟ=hill | V ಹತ್ತಿದೆವು=climb+PAST .
      also: S (O2-V2 O) V
      not: ನೋಡಲು > ನೋಡು / ನೋಡುವುದು / ನೋಡುಗಾಗಿ @purpose-with(-ಅಲು)
    own-purpose.5:
      say: O2 ಪಾವತಿಯನ್ನು=payment+ACCUSATIVE | V2 ಖಚಿತಪಡಿಸಲು=confirm+so-that@purpose-with(-ಅಲು) | O ಹಸಿರು=green ಗುಂಡಿಯನ್ನು=button+ACCUSATIVE | V ಒತ್ತಿ=press+IMPERATIVE .
      also: O O2 V2 V
    purpose-for-others.1:
      say: E2 [ ನನಗೆ=i+DATIVE ] | O2 ಎಲ್ಲವನ್ನೂ=everything+ACCUSATIVE | V2 ಅನುವಾದಿಸಲು=translate+INFINITIVE | V2b ಸಾಧ್ಯವಾಗುವಂತೆ=can+so-that@purpose-for-other-with(-ಅಂತೆ) | M ನಿಧಾನವಾಗಿ=slowly | V ಮಾತನಾಡಿ=speak+IMPERATIVE .
      also: O2 (E2 V2) V2b M V / M V , (E2 O2) V2 V2b
      not: ಸಾಧ್ಯವಾಗುವಂತೆ > ಸಾಧ್ಯವಾಗುವ / ಸಾಧ್ಯವಾಗಿ / ಸಾಧ್ಯವಾಗುವುದನ್ನು @purpose-for-other-with(-ಅಂತೆ)
    purpose-for-others.2:
      say: S2 ಸಾರಾ=sara | V2 ಮಲಗಲಿ=sleep+OPTATIVE@purpose-for-other-with(-ಅಲಿ_ಎಂದು) | L2 ಎಂದು=QUOTATIVE>so-that | S ಒಮರ್=omar | O ಪರದೆಗಳನ್ನು=curtain+PLURAL+ACCUSATIVE | V ಮುಚ್ಚಿದನು=close+PAST .
      also: (S2-V2-L2 S O) V
      not: ಮಲಗಲಿ > ಮಲಗುವ / ಮಲಗಿದ / ಮಲಗುತ್ತಾ @purpose-for-other-with(-ಅಲಿ_ಎಂದು)
    purpose-for-others.3:
      say: S2 ನೀವು=you:ನೀವು | V2 ಬೀಳದಂತೆ=fall+not+so-that@purpose-for-other-with(-ಅಂತೆ) | S [ ನಾನು=i ] | O ಏಣಿಯನ್ನು=ladder+ACCUSATIVE | V ಹಿಡಿದುಕೊಳ್ಳುತ್ತೇನೆ=hold .
      also: (S2-V2 S O) V
      not: ಬೀಳದಂತೆ > ಬೀಳುವಂತೆ ಇಲ್ಲ / ಇಲ್ಲ ಬೀಳುವಂತೆ @negative-in-verb / ಬೀಳಲಿಲ್ಲ @purpose-for-other-with(-ಅಂತೆ)
    purpose-for-others.4:
      say: E2 ಮಕ್ಕಳಿಗೆ=child+PLURAL+DATIVE | V2 ಕೇಳಿಸದಂತೆ=hear+not+so-that@purpose-for-other-with(-ಅಂತೆ) | S [ ನಾವು=we ] | V ಪಿಸುಗುಟ್ಟುತ್ತಿದ್ದೇವೆ=whisper+PROGRESSIVE .
      also: S E2 V2 V
    purpose-for-others.5:
      say: E2 ಎಲ್ಲರಿಗೂ=everyone+DATIVE | V2 ಅರ್ಥವಾಗಲಿ=understand+OPTATIVE@purpose-for-other-with(-ಅಲಿ_ಎಂದು) | L2 ಎಂದು=QUOTATIVE>so-that | S [ ಅವರು=she:ಅವರು ] | O [ ಒಂದು=INDEFINITE ] ರೇಖಾಚಿತ್ರ=diagram | V ಬಿಡಿಸಿದರು=draw:ಬಿಡಿಸು+PAST .
      also: (E2-V2-L2 S O) V
    story.1:
      say: M2 ಹೊಸ=new ರೆಸ್ಟೋರೆಂಟಿಗೆ=restaurant+for | O2 ಸಲಕರಣೆಗಳನ್ನು=equipment+ACCUSATIVE | V2 ಖರೀದಿಸಲು=buy+so-that | S ಟಾಮ್=tom | O ತನ್ನ=his:ತನ್ನ ವ್ಯಾನನ್ನು=van+ACCUSATIVE | V ಮಾರುತ್ತಾನೆ=sell .
    story.2:
      say: T ಮೊದಲ=first ಸಂಜೆಯೇ=evening+EMPHASIS | P ಬಡಾವಣೆಯಲ್ಲಿ=neighborhood+in | S ವಿದ್ಯುತ್=electricity | V ಇರುವುದಿಲ್ಲ=exist+not .
    story.3:
      say: S2 ಟಾಮ್=tom | V2 ಅಡುಗೆ_ಮಾಡಲಿ=cook+OPTATIVE | L2 ಎಂದು=QUOTATIVE>so-that | S ಸಿಲ್ವಾ_ಅವರು=mr-silva | O ಮೇಣದಬತ್ತಿಗಳನ್ನು=candle+PLURAL+ACCUSATIVE | V ತರುತ್ತಾರೆ=bring .
    story.4:
      say: S ಬೀದಿಯಲ್ಲಿ=street+in ಬೆಳಕಿರುವ=light+be>bright ಏಕೈಕ=only-adj ಕಿಟಕಿ=window | T ಬೇಗನೆ=soon:ಬೇಗನೆ | O ಕುತೂಹಲಿಗಳ=curious+PLURAL+GENITIVE ಗುಂಪನ್ನು=crowd:ಗುಂಪು+ACCUSATIVE | V ಆಕರ್ಷಿಸುತ್ತದೆ=attract .
    story.5:
      say: T ಮರುದಿನ=next+day:ಮರುದಿನ ಸಂಜೆ=evening | S ಟಾಮ್=tom ತಾನೇ=self | O ದೀಪಗಳನ್ನು=light-lamp+PLURAL+ACCUSATIVE | V ಆರಿಸುತ್ತಾನೆ=turn-off .
  questions:
    - ಟಾಮ್ ಏನನ್ನು ಮಾರುತ್ತಾನೆ? | ತನ್ನ ವ್ಯಾನನ್ನು. | ತನ್ನ ಒಲೆಯನ್ನು. | ತನ್ನ ಫ್ಲ್ಯಾಟನ್ನು.
    - ಜನರನ್ನು ರೆಸ್ಟೋರೆಂಟಿಗೆ ಆಕರ್ಷಿಸುವುದು ಯಾವುದು? | ಕಿಟಕಿಯ ಬೆಳಕು. | ಅಡುಗೆಯ ಪರಿಮಳ. | ಕಡಿಮೆ ಬೆಲೆ.

passing-it-on:
  title: ಮಾತು ತಲುಪಿಸುವುದು
  patterns:
    reporting-statements:
      name: ಇನ್ನೊಬ್ಬರು ಹೇಳಿದ್ದನ್ನು ತಿಳಿಸುವುದು
      shape: … V ಎಂದು S ಹೇಳಿದರು
      notes: quotative-after-quote(ಎಂದು) reported-tense-stays content-before-verb
      forms: ನನಗೆ ಸುಸ್ತಾಗಿದೆ → ತನಗೆ ಸುಸ್ತಾಗಿದೆ ಎಂದು ಹೇಳಿದಳು
    question-inside:
      name: ವಾಕ್ಯದ ಒಳಗೆ ಪ್ರಶ್ನೆ ಸೇರಿಸುವುದು
      shape:
        - S ಎಲ್ಲಿ V ಎಂದು … V
        - S V+ಏ ಎಂದು … V
      notes: indirect-question-with(ಎಂದು) content-before-verb
      forms: ಬಂದಿದೆಯೇ? → ಬಂದಿದೆಯೇ ಎಂದು
  sentences:
    reporting-statements.1:
      say: E2 [ ತನಗೆ=self+DATIVE>she ] | V2 [ ತುಂಬಾ=very>exhausted ] ಸುಸ್ತಾಗಿದೆ=tired+be>exhausted@reported-tense-stays | L2 ಎಂದು=that-clause | S ಸಾರಾ=sara | V ಹೇಳಿದಳು=say+PAST .
      clauses: 2=O
      also: S E2 V2 L2 V
      not: ಎಂದು > ಎಂಬ / ಆ / ಆಗಿ @that-clause-with(ಎಂದು)
    reporting-statements.2:
      say: P2 ಬಾಡಿಗೆಯಲ್ಲಿ=rent-noun+in | S2 ವಿದ್ಯುತ್=electricity [ ವೆಚ್ಚವೂ=cost-noun+also ] | V2 ಸೇರಿದೆ=include:ಸೇರು@reported-tense-stays | L2 ಎಂದು=that-clause | S ಮನೆ_ಮಾಲೀಕರು=landlord | R [ ನನಗೆ=i+DATIVE ] | V ಹೇಳಿದರು=tell+PAST .
      clauses: 2=O
      also: (S R (P2 S2)-V2-L2) V
    reporting-statements.3:
      say: E2 [ ತನಗೆ=self+DATIVE>she ] | S2 ಕಡಲೆಕಾಯಿ=peanut ಅಲರ್ಜಿ=allergic:ಅಲರ್ಜಿ | V2 [ ಇದೆ=be ] | L2 ಎಂದು=that-clause@that-clause-with(ಎಂದು) | S ನೀನಾ=nina | V ಹೇಳುತ್ತಾಳೆ=say .
      clauses: 2=O
      also: (S (E2 S2)-V2-L2) V
      not: ಎಂದು > ಎಂಬ / ಅದು / ಆಗಿ @that-clause-with(ಎಂದು)
    reporting-statements.4:
      say: S2 ಸಾಸ್=sauce | C2 ಖಾರ=spicy | V2 ಇಲ್ಲ=be+not@reported-tense-stays | L2 ಎಂದು=that-clause | S ನೀನು=you | R [ ನನಗೆ=i+DATIVE ] | V ಹೇಳಿದ್ದೆ=tell+PAST_PERFECT !
      clauses: 2=O
      also: (S R S2-C2-V2-L2) V
    reporting-statements.5:
      say: S2 ವಿಮಾನ=plane>flight | V2 ತಡವಾಗುತ್ತದೆ=late+become@reported-tense-stays | L2 ಎಂದು=that-clause | S ವಿಮಾನ_ಸಂಸ್ಥೆ=airline | V ಘೋಷಿಸಿತು=announce+PAST .
      clauses: 2=O
      also: S S2 V2 L2 V
      not: ವಿಮಾನ ತಡವಾಗುತ್ತದೆ ಎಂದು > ಎಂದು ವಿಮಾನ ತಡವಾಗುತ್ತದೆ / ವಿಮಾನ ಎಂದು ತಡವಾಗುತ್ತದೆ @quotative-after-quote(ಎಂದು) / ವಿಮಾನ ತಡವಾಗುತ್ತದೆ ಎಂಬ @that-clause-with(ಎಂದು)
    question-inside.1:
      say: S2 ಹತ್ತಿರದ=near-adj ಔಷಧಿ_ಅಂಗಡಿ=pharmacy | P2 ಎಲ್ಲಿ=where | V2 [ ಇದೆ=be ] | L2 [ ಎಂದು=QUOTATIVE@indirect-question-with(ಎಂದು) ] | E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | V ಗೊತ್ತೇ=know+QUESTION ?
      clauses: 2=S
      also:
        - E S2 P2 V2 L2 V
        - E V , S2 P2 V2 L2
    question-inside.2:
      say: S2 ಡೆಲಿವರಿ=delivery:ಡೆಲಿವರಿ | C2 ಉಚಿತವೇ=free-of-charge+QUESTION | L2 ಎಂದು=QUOTATIVE>whether@indirect-question-with(-ಏ_ಎಂದು) | S ಮಿಯಾ=mia | V ಕೇಳಿದಳು=ask+PAST .
      clauses: 2=O
      also: S S2 C2 L2 V
      not: ಉಚಿತವೇ ಎಂದು > ಉಚಿತವಾದರೆ / ಉಚಿತವೇ ಎಂಬ / ಎಂದು ಉಚಿತವೇ @indirect-question-with(-ಏ_ಎಂದು)
    question-inside.3:
      say: M2 ವಿಮೆಗೆ=insurance+for | M2b ಎಷ್ಟು=how-much | V2 ಖರ್ಚಾಗುತ್ತದೆ=cost | L2 [ ಎಂದು=QUOTATIVE@indirect-question-with(ಎಂದು) ] | E [ ನನಗೆ=i+DATIVE ] | V ನೆನಪಾಗುತ್ತಿಲ್ಲ=remember+not .
      clauses: 2=S
      also: E M2 M2b V2 L2 V / E V , M2 M2b V2 L2
    question-inside.4:
      say: S2 ಪ್ರಯೋಗ=experiment | M2 ಏಕೆ=why | V2 ವಿಫಲವಾಯಿತು=fail+PAST | L2 ಎಂದು=QUOTATIVE@indirect-question-with(ಎಂದು) | S ಪ್ರಾಧ್ಯಾಪಕರು=professor | V ವಿವರಿಸಿದರು=explain+PAST .
      clauses: 2=O
      also: (S (S2 M2)-V2-L2) V
      not: ವಿಫಲವಾಯಿತು ಎಂದು > ಎಂದು ವಿಫಲವಾಯಿತು @quotative-after-quote(ಎಂದು) / ವಿಫಲವಾಯಿತು ಎಂಬ @indirect-question-with(ಎಂದು) / ವಿಫಲವಾಯಿತೇ ಎಂದು @word-not-needed(-ಏ)
    question-inside.5:
      say: S2 ನನ್ನ=my ಪಾರ್ಸೆಲ್=package | V2 ಬಂದಿದೆಯೇ=arrive:ಬರು+PERFECT+QUESTION | L2 [ ಎಂದು=QUOTATIVE>whether@indirect-question-with(-ಏ_ಎಂದು) ] | V ಪರಿಶೀಲಿಸುತ್ತೀರಾ=check+you+QUESTION ?
      clauses: 2=O
      not: ಬಂದಿದೆಯೇ > ಬಂದರೆ / ಬಂದು / ಬರಲು @indirect-question-with(-ಏ_ಎಂದು)
    story.1:
      say: T2 ಇಂದು_ರಾತ್ರಿ=tonight | S2 ಒಬ್ಬ=INDEFINITE ಪ್ರಸಿದ್ಧ=famous ಆಹಾರ=food ವಿಮರ್ಶಕರು=critic | V2 ಬರುತ್ತಾರೆ=come | L2 ಎಂದು=that-clause | S ಲಿಯೋ=leo | R ಟಾಮ್‌ಗೆ=tom+to | V ಹೇಳುತ್ತಾನೆ=tell .
      clauses: 2=O
    story.2:
      say: S2 ವಿಮರ್ಶಕರು=critic | C2 ಯಾರು=who | L2 ಎಂದು=QUOTATIVE | E ಟಾಮ್‌ಗೆ=tom+DATIVE | V ಗೊತ್ತಿಲ್ಲ=know+not , | L3 ಹಾಗಾಗಿ=so | E3 ಪ್ರತಿ=every ಅತಿಥಿಗೂ=guest+DATIVE | S3 ಉಚಿತ=free-of-charge ಸಿಹಿತಿಂಡಿ=dessert | V3 ಸಿಗುತ್ತದೆ=get:ಸಿಗು .
      clauses: 2=S 3=main
    story.3:
      say: T ಮಧ್ಯರಾತ್ರಿ=midnight | S ಲಿಯೋ=leo | V2 ಫೋನ್_ಮಾಡಿ=call+CONVERB , | T3 ಸಂಜೆ=evening | S3 ಎಲ್ಲವೂ=everything | M3 ಚೆನ್ನಾಗಿ=well | V3 ನಡೆಯಿತೇ=happen:ನಡೆ+PAST+QUESTION>go | L3 ಎಂದು=QUOTATIVE>whether | V ಕೇಳುತ್ತಾನೆ=ask .
      clauses: 3=O
    story.4:
      say: E ಎಲ್ಲರಿಗೂ=everyone+DATIVE | V ತುಂಬಾ=very ಖುಷಿಯಾಯಿತು=glad+become+PAST>delighted , | L2 ಆದರೆ=but | P2 ಅತಿಥಿಗಳಲ್ಲಿ=guest+among | S2 ವಿಮರ್ಶಕರು=critic | C2 ಯಾರು=who>which ?
      clauses: 2=main
    story.5:
      say: X ಕ್ಷಮಿಸು=sorry , | S ನಾನು=i | O ದಿನಾಂಕಗಳನ್ನು=date+PLURAL+ACCUSATIVE | V ಗೊಂದಲ_ಮಾಡಿಕೊಂಡೆ=confuse-mix-up+PAST , | S2 ವಿಮರ್ಶಕರು=critic | T2 ನಾಳೆ=tomorrow | V2 ಬರುತ್ತಾರೆ=come .
      clauses: 2=main
  questions:
    - ಟಾಮ್ ಪ್ರತಿ ಅತಿಥಿಗೂ ಏನು ಕೊಡುತ್ತಾನೆ? | ಸಿಹಿತಿಂಡಿ. | ಕಾಫಿ. | ರಿಯಾಯಿತಿ.
    - ಲಿಯೋ ಏಕೆ ಕ್ಷಮೆ ಕೇಳುತ್ತಾನೆ? | ದಿನಾಂಕವನ್ನು ತಪ್ಪಾಗಿ ಹೇಳಿದ್ದಕ್ಕೆ. | ಹಣ ಕೊಡಲು ಮರೆತದ್ದಕ್ಕೆ. | ಟಾಮ್‌ನನ್ನು ಎಬ್ಬಿಸಿದ್ದಕ್ಕೆ.

at-work:
  title: ಕೆಲಸದಲ್ಲಿ
  patterns:
    asking-someone-to:
      name: ಇನ್ನೊಬ್ಬರಿಗೆ ಮಾಡಲು ಹೇಳುವುದು
      shape:
        - O V+ಉವಂತೆ S O ಕೇಳಿಕೊಂಡರು
        - O V+ಅಲು S R ಹೇಳಿದರು
      notes: ask-someone-with(-ಅಂತೆ) ask-someone-with(-ಅಲು) content-before-verb
      forms: ಮಾಡು → ಮಾಡಲು, ಮಾಡುವಂತೆ, ಮಾಡದಂತೆ
    how-long-since:
      name: ಎಷ್ಟು ಕಾಲದಿಂದ, ಯಾವಾಗಿನಿಂದ ಎಂದು ಹೇಳುವುದು
      shape: S T+ಇಂದ V+ಉತ್ತಿದ್ದೇನೆ
      notes: since-with(-ಇಂದ) present-for-continuing
      forms:
        - ಆರು ವರ್ಷ → ಆರು ವರ್ಷಗಳಿಂದ
        - ಮಂಗಳವಾರ → ಮಂಗಳವಾರದಿಂದ
        - ಮುಚ್ಚಿದಾಗ → ಮುಚ್ಚಿದಾಗಿನಿಂದ
  sentences:
    asking-someone-to.1:
      say: O2 [ ಒಂದು=INDEFINITE ] ಪ್ರಸ್ತುತಿಯನ್ನು=presentation+ACCUSATIVE | V2 ತಯಾರಿಸುವಂತೆ=prepare+so-that@ask-someone-with(-ಅಂತೆ) | S ನೊವಾಕ್_ಅವರು=ms-novak | O ಮಿಯಾಳನ್ನು=mia+ACCUSATIVE | V ಕೇಳಿಕೊಂಡರು=ask-request+PAST .
      clauses: 2=Ob
      also: (O2-V2 S O) V
      not: ತಯಾರಿಸುವಂತೆ > ತಯಾರಿಸುತ್ತಾಳೆ / ತಯಾರಿಸುವುದು / ತಯಾರಿಸು @ask-someone-with(-ಅಂತೆ)
    asking-someone-to.2:
      say: O2 ಜಾಲತಾಣವನ್ನು=website+ACCUSATIVE | V2 ಅಪ್‌ಡೇಟ್_ಮಾಡಲು=update+INFINITIVE@ask-someone-with(-ಅಲು) | S [ ನನ್ನ=my ] ಬಾಸ್=boss | R [ ನನಗೆ=i+DATIVE ] | V ಹೇಳಿದರು=tell-instruct+PAST .
      clauses: 2=O
      also: (O2-V2 S R) V
      not: ನನಗೆ > ನಾನು / ನನ್ನನ್ನು / ನನ್ನಿಂದ @receiver-case(DATIVE)
    asking-someone-to.3:
      say: S2 ನಾನು=i | P2 ಸಭೆಗೆ=meeting+to | V2 ಹಾಜರಾಗಬೇಕು=attend+should@ask-someone-with(-ಬೇಕು_ಎಂದು) | L2 ಎಂದು=that-clause | S [ ನೀವು=you:ನೀವು ] | V ಬಯಸುತ್ತೀರಾ=want:ಬಯಸು+QUESTION ?
      clauses: 2=O
      also: (S (S2 P2)-V2-L2) V
    asking-someone-to.4:
      say: S ಒಮರ್=omar | R ವಿದ್ಯಾರ್ಥಿಗಳಿಗೆ=student+PLURAL+to | V2 [ ತನ್ನ=his:ತನ್ನ>he ] ಮಾತಿಗೆ_ಅಡ್ಡಿಪಡಿಸದಂತೆ=interrupt+not+so-that@ask-someone-with(-ಅಂತೆ) | V ಹೇಳಿದನು=tell-instruct+PAST .
      clauses: 2=O
      also:
        - (S R V2) V
        - ಒಮರ್ ತನ್ನ ವಿದ್ಯಾರ್ಥಿಗಳಿಗೆ ಮಾತಿಗೆ ಅಡ್ಡಿಪಡಿಸದಂತೆ ಹೇಳಿದನು.
        - ಮಾತಿಗೆ ಅಡ್ಡಿಪಡಿಸದಂತೆ ಒಮರ್ ತನ್ನ ವಿದ್ಯಾರ್ಥಿಗಳಿಗೆ ಹೇಳಿದನು.
        - ಒಮರ್ ಮಾತಿಗೆ ಅಡ್ಡಿಪಡಿಸದಂತೆ ತನ್ನ ವಿದ್ಯಾರ್ಥಿಗಳಿಗೆ ಹೇಳಿದನು.
    asking-someone-to.5:
      say: X [ ದಯವಿಟ್ಟು=please ] | T2 ಸೋಮವಾರ=monday | O2 ಸರಕುಗಳನ್ನು=goods+ACCUSATIVE | V2 ತಲುಪಿಸಲು=deliver+INFINITIVE@ask-someone-with(-ಅಲು) | R ಅವರಿಗೆ=they+to | V ಹೇಳಿ=tell-instruct+IMPERATIVE>ask-request .
      clauses: 2=O
      also:
        - (X R (T2 O2)-V2) V
        - (R (T2 O2)-V2) V , X
      not: ತಲುಪಿಸಲು > ತಲುಪಲು @transitive-pair(ತಲುಪು,ತಲುಪಿಸು) / ತಲುಪಿಸು / ತಲುಪಿಸುವುದು @ask-someone-with(-ಅಲು)
    how-long-since.1:
      say: S ಸಾರಾ=sara | T ಆರು=six ವರ್ಷಗಳಿಂದ=year+from>year+for-duration@since-with(-ಇಂದ) | P ಈ=this ಕ್ಲಿನಿಕ್‌ನಲ್ಲಿ=clinic+at | V ಕೆಲಸ_ಮಾಡುತ್ತಿದ್ದಾಳೆ=work+PROGRESSIVE@present-for-continuing .
      also: (S T P) V
      not: ವರ್ಷಗಳಿಂದ > ವರ್ಷಗಳ / ವರ್ಷಗಳನ್ನು / ವರ್ಷಗಳಿಗಿಂತ @since-with(-ಇಂದ)
    how-long-since.2:
      say: S [ ನೀವು=you:ನೀವು ] | T ಎಷ್ಟು_ಸಮಯದಿಂದ=how-long+from@since-with(-ಇಂದ) | C ಪತ್ರಕರ್ತರಾಗಿದ್ದೀರಿ=journalist+be@present-for-continuing ?
      also: T S C
    how-long-since.3:
      say: S [ ನಾವು=we ] | T ಮಂಗಳವಾರದಿಂದ=tuesday+since@since-with(-ಇಂದ) | O ನಿಮ್ಮ=your:ನಿಮ್ಮ ನಿರ್ಧಾರಕ್ಕಾಗಿ=decision+for | V ಕಾಯುತ್ತಿದ್ದೇವೆ=wait+PROGRESSIVE .
      also: (S T O) V
      not: ಮಂಗಳವಾರದಿಂದ > ಮಂಗಳವಾರವನ್ನು / ಮಂಗಳವಾರಕ್ಕಿಂತ @since-with(-ಇಂದ) / ಮಂಗಳವಾರಯಿಂದ @form-by-previous-sound(-ದಿಂದ)
    how-long-since.4:
      say: S2 ಕಾರ್ಖಾನೆ=factory | V2 ಮುಚ್ಚಿದಾಗಿನಿಂದ=close+since@since-with(-ಆಗಿನಿಂದ) | S [ ಅವನು=he ] | C ನಿರುದ್ಯೋಗಿಯಾಗಿದ್ದಾನೆ=unemployed+be .
      also: S S2 V2 C
      not: ಮುಚ್ಚಿದಾಗಿನಿಂದ > ಮುಚ್ಚಿತಿಂದ / ಮುಚ್ಚಲಿಂದ / ಮುಚ್ಚುವುದನ್ನು @since-with(-ಆಗಿನಿಂದ)
    how-long-since.5:
      say: S [ ನಾನು=i ] | T ಮೂರು=three ಗಂಟೆಗಳಿಂದ=hour+from>hour+for-duration@since-with(-ಇಂದ) | O ಈ=this ಫಲಿತಾಂಶಗಳನ್ನು=result+PLURAL+ACCUSATIVE | V ವಿಶ್ಲೇಷಿಸುತ್ತಿದ್ದೇನೆ=analyze+PROGRESSIVE .
      also: (S T O) V
    story.1:
      say: M2 ಒಂದು=INDEFINITE ಬೇಕರಿಗೆ=bakery+for | O2 ಲೋಗೋ=logo | V2 ವಿನ್ಯಾಸಗೊಳಿಸುವಂತೆ=design-verb+so-that | S ನೊವಾಕ್_ಅವರು=ms-novak | R ಮಿಯಾಗೆ=mia+to | V ಹೇಳುತ್ತಾರೆ=tell-instruct>ask-request .
      clauses: 2=O
    story.2:
      say: S ನಾನು=i | T ಸೋಮವಾರದಿಂದ=monday+since | V ಚಿತ್ರ_ಬಿಡಿಸುತ್ತಿದ್ದೇನೆ=draw+PROGRESSIVE , | L2 ಆದರೆ=but>and | S2 ಪ್ರತಿ=every ಆಲೋಚನೆಯೂ=idea | C2 ನಿಷ್ಪ್ರಯೋಜಕ=useless !
      clauses: 2=main
    story.3:
      say: S ನೊವಾಕ್_ಅವರು=ms-novak | O ಹತ್ತು=ten ಚಿತ್ರಗಳನ್ನು=drawing+PLURAL+ACCUSATIVE | V ತಿರಸ್ಕರಿಸುತ್ತಾರೆ=reject , | L2 ಆದರೆ=but | O2 ಒಂದು=INDEFINITE ಸಾದಾ=plain ಕಂದು=brown ವೃತ್ತವನ್ನು=circle+ACCUSATIVE | V2 ದಿಟ್ಟಿಸುತ್ತಾರೆ=stare .
      clauses: 2=main
    story.4:
      say: O2 ಈ=this ಅದ್ಭುತ=magnificent:ಅದ್ಭುತ ಬಿಸ್ಕತ್ತನ್ನು=cookie+ACCUSATIVE | S2 ನೀವು=you:ನೀವು | R2 ಬೇಕರಿಯವರಿಗೆ=baker+to | V2 ಕಳುಹಿಸಬೇಕು=send+should | L2 ಎಂದು=that-clause | S ನಾನು=i | V ಬಯಸುತ್ತೇನೆ=want:ಬಯಸು .
      clauses: 2=O
    story.5:
      say: S ಮಿಯಾ=mia | V2 ತಲೆಯಾಡಿಸಿ=nod+CONVERB , | O3 ಆ=that ಗುರುತು=mark | V3 ಮೂಡಿಸಿದ=leave-behind:ಮೂಡಿಸು+PAST+RELATIVE | R ಕಾಫಿ=coffee ಕಪ್‌ಗೆ=cup+to | M ಮನಸ್ಸಿನಲ್ಲೇ=mind+in>secretly | V ಧನ್ಯವಾದ_ಹೇಳುತ್ತಾಳೆ=thank .
      clauses: 3=in-R
  questions:
    - ಲೋಗೋ ಯಾರಿಗೆ ಬೇಕು? | ಬೇಕರಿಯವರಿಗೆ. | ವೈದ್ಯರಿಗೆ. | ಕೇಶವಿನ್ಯಾಸಕರಿಗೆ.
    - ಕಂದು ವೃತ್ತ ಯಾವುದರಿಂದ ಮೂಡಿತು? | ಕಾಫಿ ಕಪ್‌ನಿಂದ. | ಮುರಿದ ಪೆನ್ನಿನಿಂದ. | ಚಾಕೊಲೇಟ್ ಬಿಸ್ಕತ್ತಿನಿಂದ.

then-and-now:
  title: ಅಂದು ಮತ್ತು ಇಂದು
  patterns:
    past-habits:
      name: ಹಿಂದಿನ ಅಭ್ಯಾಸಗಳನ್ನು ಹೇಳುವುದು
      shape: S T O V+ಉತ್ತಿದ್ದೆ
      notes: past-habit-with(-ಉತ್ತಿದ್ದೆ) verb-agrees
      forms:
        - ಮಾಡುತ್ತೇನೆ → ಮಾಡುತ್ತಿದ್ದೆ
        - ಮಾಡುತ್ತಾರೆ → ಮಾಡುತ್ತಿದ್ದರು
        - ಮಾಡುವುದಿಲ್ಲ → ಮಾಡುತ್ತಿರಲಿಲ್ಲ
    start-stop-become:
      name: ಆರಂಭಿಸುವುದು, ನಿಲ್ಲಿಸುವುದು, ಆಗುವುದು
      shape:
        - S V+ಅಲು ಆರಂಭಿಸು
        - S V+ಉವುದನ್ನು ನಿಲ್ಲಿಸು
        - S C ಆಗು
      notes: start-stop-with(ಆರಂಭಿಸು) start-stop-with(ನಿಲ್ಲಿಸು) become-with(ಆಗು)
  sentences:
    past-habits.1:
      say: S [ ನಾನು=i ] | T [ ಹಿಂದೆ=formerly ] | Tb ಪ್ರತಿ=every ದಿನ=day | O ಕೊಳಲು=flute | V ನುಡಿಸುತ್ತಿದ್ದೆ=play-music+PAST+HABITUAL@past-habit-with(-ಉತ್ತಿದ್ದೆ) .
      also: (S T Tb O) V
      not: ನುಡಿಸುತ್ತಿದ್ದೆ > ನುಡಿಸುತ್ತೇನೆ / ನುಡಿಸುತ್ತಿದ್ದೇನೆ @past-habit-with(-ಉತ್ತಿದ್ದೆ) / ನುಡಿಸುತ್ತಿತ್ತು @verb-agrees
    past-habits.2:
      say: S ಸಿಲ್ವಾ_ಅವರು=mr-silva | T [ ಹಿಂದೆ=formerly ] | M ಹಡಗುಗಳಿಗೆ=ship+PLURAL+for | O ಎಂಜಿನ್‌ಗಳನ್ನು=engine+PLURAL+ACCUSATIVE | V ವಿನ್ಯಾಸಗೊಳಿಸುತ್ತಿದ್ದರು=design-verb+PAST+HABITUAL@past-habit-with(-ಉತ್ತಿದ್ದರು) .
      also: (S T M-O) V / (S T) O M V / M S T O V
    past-habits.3:
      say: S [ ನಾವು=we ] | T [ ಹಿಂದೆ=formerly ] | P ಜಲಪಾತದ=waterfall+GENITIVE ಹತ್ತಿರ=near | V ಈಜುತ್ತಿದ್ದೆವು=swim+PAST+HABITUAL@past-habit-with(-ಉತ್ತಿದ್ದೆವು) .
      also: (S T P) V
      not: ಈಜುತ್ತಿದ್ದೆವು > ಈಜುತ್ತಿದ್ದರು / ಈಜುತ್ತಿತ್ತು @verb-agrees / ಈಜಲು ಬಳಸಿದೆವು @past-habit-with(-ಉತ್ತಿದ್ದೆವು)
    past-habits.4:
      say: S [ ನೀವು=you:ನೀವು ] | T [ ಹಿಂದೆ=formerly ] | O ಅಂಚೆ_ಕಾರ್ಡುಗಳನ್ನು=postcard+PLURAL+ACCUSATIVE | V ಸಂಗ್ರಹಿಸುತ್ತಿದ್ದಿರಾ=collect+PAST+HABITUAL+QUESTION@past-habit-with(-ಉತ್ತಿದ್ದಿರಿ) ?
      also: (S T O) V
    past-habits.5:
      say: S [ ನನ್ನ=my ] ತಂದೆತಾಯಿ=parent | T [ ಹಿಂದೆ=formerly ] | O ಬಾಗಿಲಿಗೆ=door+DATIVE | V ಬೀಗ_ಹಾಕುತ್ತಿರಲಿಲ್ಲ=lock+not+PAST+HABITUAL@past-habit-with(-ಉತ್ತಿರಲಿಲ್ಲ) .
      also: (S T O) V
      not: ಬೀಗ_ಹಾಕುತ್ತಿರಲಿಲ್ಲ > ಬೀಗ_ಹಾಕುತ್ತಿದ್ದರು ಇಲ್ಲ / ಇಲ್ಲ ಬೀಗ_ಹಾಕುತ್ತಿದ್ದರು / ಬೀಗ_ಹಾಕುತ್ತಿದ್ದರು ಬೇಡ @negative-in-verb
    start-stop-become.1:
      say: S ಮಿಯಾ=mia | P ಜಿಮ್‌ಗೆ=gym+to | V ಹೋಗಲು=go+INFINITIVE | Vb ಆರಂಭಿಸಿದ್ದಾಳೆ=start:ಆರಂಭಿಸು+PERFECT@start-stop-with(ಆರಂಭಿಸು) .
      also: P (S V) Vb
      not: ಹೋಗಲು > ಹೋಗು / ಹೋಗುತ್ತಾಳೆ / ಹೋಗುವ @verb-form-before(ಆರಂಭಿಸು,INFINITIVE)
    start-stop-become.2:
      say: S [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ಮಗಳು=daughter | T ರಾತ್ರಿ=night | O ಕೆಮ್ಮುವುದನ್ನು=cough+VERBAL_NOUN+ACCUSATIVE | V ನಿಲ್ಲಿಸಿದ್ದಾಳೆಯೇ=stop-doing+PERFECT+QUESTION@start-stop-with(ನಿಲ್ಲಿಸು) ?
      also: T (S O) V
    start-stop-become.3:
      say: T ಪದವಿಯ=graduation:ಪದವಿ+GENITIVE ನಂತರ=after | S ನೀನಾ=nina | C ಸಂಶೋಧಕಿ=researcher+FEMININE | V ಆಗಲು=become+INFINITIVE@become-with(ಆಗು) | Vb ಬಯಸುತ್ತಾಳೆ=want:ಬಯಸು .
      also: S T C V Vb / T C V S Vb
      not: ಸಂಶೋಧಕಿ > ಸಂಶೋಧಕಿಯನ್ನು / ಸಂಶೋಧಕಿಗೆ / ಸಂಶೋಧಕಿಯಲ್ಲಿ @complement-case(NOMINATIVE)
    start-stop-become.4:
      say: S2 ಗಡ್ಡ=beard | V2 ಬೇಕು=want | L2 ಎಂದು=QUOTATIVE>because | S [ ನಾನು=i ] | O ಶೇವ್_ಮಾಡುವುದನ್ನು=shave:ಶೇವ್_ಮಾಡು+VERBAL_NOUN+ACCUSATIVE | V ನಿಲ್ಲಿಸಿದೆ=stop-doing+PAST@start-stop-with(ನಿಲ್ಲಿಸು) .
      also: (S S2 V2 L2 O / S2 V2 L2 O S) V
      not: ಶೇವ್_ಮಾಡುವುದನ್ನು > ಶೇವ್_ಮಾಡುವ / ಶೇವ್_ಮಾಡು / ಶೇವ್_ಮಾಡುತ್ತೇನೆ @verb-form-before(ನಿಲ್ಲಿಸು,VERBAL_NOUN)
    start-stop-become.5:
      say: P ಈ=this ಪ್ರದೇಶದಲ್ಲಿ=region+in | S ಹವಾಮಾನ=climate | C [ ಹೆಚ್ಚು=more ] ಶುಷ್ಕವಾಗುತ್ತಿದೆ=dry:ಶುಷ್ಕ+become+PROGRESSIVE@become-with(-ಆಗು) .
      also: S P C
    story.1:
      say: S ಸಿಲ್ವಾ_ಅವರು=mr-silva | M ತಮ್ಮ=his:ತಮ್ಮ ಹೆಂಡತಿಯ=wife+GENITIVE ಜೊತೆ=with | P ಕಾರಂಜಿಯ=fountain+GENITIVE ಪಕ್ಕದಲ್ಲಿ=next-to | V ನೃತ್ಯ_ಮಾಡುತ್ತಿದ್ದರು=dance+PAST+HABITUAL .
    story.2:
      say: S2 ಆಕೆ=she:ಆಕೆ | V2 ತೀರಿಕೊಂಡ=die:ತೀರಿಕೊಳ್ಳು+PAST+PARTICIPLE | L2 ನಂತರ=after | S ಅವರು=he:ಅವರು | O3 ಅಲ್ಲಿಗೆ=there+to ಹೋಗುವುದನ್ನು=go+VERBAL_NOUN | V3 ನಿಲ್ಲಿಸಿ=stop-doing+CONVERB | C ಒಂಟಿಯಾದರು=lonely+become+PAST .
    story.3:
      say: T ಒಂದು=one ಭಾನುವಾರ=sunday | S ಒಮರ್=omar | O2 ಅವರನ್ನು=he:ಅವರು+ACCUSATIVE | P2 ಅಲ್ಲಿಗೆ=there+to | V2 ಕರೆದೊಯ್ದು=take-somewhere:ಕರೆದೊಯ್ಯು+CONVERB , | O ಆಕೆಯ=her:ಆಕೆಯ ನೆಚ್ಚಿನ=favorite ಹಾಡನ್ನು=song+ACCUSATIVE | V ನುಡಿಸಲು=play-music+INFINITIVE | Vb ಆರಂಭಿಸುತ್ತಾನೆ=start:ಆರಂಭಿಸು .
    story.4:
      say: S ಒಮರ್‌ನ=omar+GENITIVE ಪುಟ್ಟ=small:ಪುಟ್ಟ ಮಗಳು=daughter | O ಸಿಲ್ವಾ_ಅವರ=mr-silva+GENITIVE ಕೈಗಳನ್ನು=hand+PLURAL+ACCUSATIVE | V ಹಿಡಿದುಕೊಳ್ಳುತ್ತಾಳೆ=grab , | S2 ಇಬ್ಬರೂ=both:ಇಬ್ಬರೂ>they | V2 ನೃತ್ಯ_ಮಾಡುತ್ತಾರೆ=dance .
      clauses: 2=main
    story.5:
      say: S ನನ್ನ=my ಹೆಂಡತಿಯೂ=wife+also | O ನನ್ನ=my ಕಾಲು=foot:ಕಾಲು | V ತುಳಿಯುತ್ತಿದ್ದಳು=step-verb+PAST+HABITUAL !
  questions:
    - ಸಿಲ್ವಾ ಅವರು ಹೆಂಡತಿಯ ಜೊತೆ ಎಲ್ಲಿ ನೃತ್ಯ ಮಾಡುತ್ತಿದ್ದರು? | ಕಾರಂಜಿಯ ಪಕ್ಕದಲ್ಲಿ. | ಸೇತುವೆಯ ಮೇಲೆ. | ತಮ್ಮ ತೋಟದಲ್ಲಿ.
    - ಈಗ ಸಿಲ್ವಾ ಅವರ ಜೊತೆ ಯಾರು ನೃತ್ಯ ಮಾಡುತ್ತಾರೆ? | ಒಮರ್‌ನ ಮಗಳು. | ಒಮರ್‌ನ ಹೆಂಡತಿ. | ಒಮರ್‌ನ ತಾಯಿ.

the-news:
  title: ಸುದ್ದಿ
  patterns:
    what-was-done:
      name: ಯಾವುದಕ್ಕೆ ಏನು ಮಾಡಲಾಯಿತು ಎಂದು ಹೇಳುವುದು
      shape:
        - M+ಇಂದ S V
        - O+ಅನ್ನು V+ಅಲಾಯಿತು
      notes: passive-with(-ಅಲಾಗು) object-case(ACCUSATIVE) agent-with(-ಇಂದ)
      forms:
        - ಬಂಧಿಸು → ಬಂಧಿಸಲಾಯಿತು
        - ಕಟ್ಟು → ಕಟ್ಟಲಾಗಿದೆ, ಕಟ್ಟಲಾಗುತ್ತದೆ
    people-in-general:
      name: ಜನರು ಸಾಮಾನ್ಯವಾಗಿ ಏನು ಮಾಡುತ್ತಾರೆ ಎಂದು ಹೇಳುವುದು
      shape:
        - P ಜನರು O V+ಉತ್ತಾರೆ
        - O V+ಬಾರದು
      notes: people-in-general-with(ಜನರು) left-unsaid present-for-habit
  sentences:
    what-was-done.1:
      say: M ಬಿರುಗಾಳಿಯಿಂದ=storm+by@agent-with(-ಇಂದ) | S ಹಳೆಯ=old ಸೇತುವೆ=bridge | V ಹಾನಿಗೊಳಗಾಯಿತು=damage-verb:ಹಾನಿಗೊಳಗಾಗು+PASSIVE+PAST .
      also: S M V
      not: ಬಿರುಗಾಳಿಯಿಂದ > ಬಿರುಗಾಳಿ / ಬಿರುಗಾಳಿಯನ್ನು / ಬಿರುಗಾಳಿಗಿಂತ @agent-with(-ಇಂದ)
    what-was-done.2:
      say: T ನಿನ್ನೆ=yesterday | P ಗಡಿಯಲ್ಲಿ=border+at | O ಇಬ್ಬರು=two:ಇಬ್ಬರು ಪುರುಷರನ್ನು=man:ಪುರುಷ+PLURAL+ACCUSATIVE | V ಬಂಧಿಸಲಾಯಿತು=arrest+PASSIVE+PAST@passive-with(-ಅಲಾಗು) .
      also: (T P O) V
      not: ಬಂಧಿಸಲಾಯಿತು > ಬಂಧಿಸಲಾದರು / ಬಂಧಿಸಲಾದನು @word-never-changes(-ಅಲಾಯಿತು) / ಬಂಧಿಸಲಾಗುತ್ತದೆ @tense-matches-time
    what-was-done.3:
      say: T ಮುಂದಿನ=next ವರ್ಷ=year | O ಗ್ರಂಥಾಲಯವನ್ನು=library+ACCUSATIVE | V ಮತ್ತೆ_ಕಟ್ಟಲಾಗುತ್ತದೆ=rebuild+PASSIVE@passive-with(-ಅಲಾಗು) .
      also: O T V
      not: ಮತ್ತೆ_ಕಟ್ಟಲಾಗುತ್ತದೆ > ಮತ್ತೆ_ಕಟ್ಟಲಾಗುತ್ತಾರೆ @word-never-changes(-ಅಲಾಗುತ್ತದೆ) / ಮತ್ತೆ_ಕಟ್ಟಿದ ಇರುತ್ತದೆ / ಇರುತ್ತದೆ ಮತ್ತೆ_ಕಟ್ಟಿದ @passive-with(-ಅಲಾಗು)
    what-was-done.4:
      say: P ಗುಹೆಯೊಂದರಲ್ಲಿ=cave+INDEFINITE+in | O ಅಪರೂಪದ=rare ಜೇಡವನ್ನು=spider+ACCUSATIVE | V ಪತ್ತೆಹಚ್ಚಲಾಗಿದೆ=discover:ಪತ್ತೆಹಚ್ಚು+PASSIVE+PERFECT@passive-with(-ಅಲಾಗು) .
      also: O P V
    what-was-done.5:
      say: M ಅಪಾಯಗಳ=risk+PLURAL+GENITIVE ಬಗ್ಗೆ=about | R ನಮಗೆ=we+to | O ಎಚ್ಚರಿಕೆ=warning>warn | V ನೀಡಲಾಗಿರಲಿಲ್ಲ=give:ನೀಡು+PASSIVE+not>warn+not@passive-with(-ಅಲಾಗು) .
      also:
        - R M O V
        - M O R V
    people-in-general.1:
      say: P ಭಾರತದಲ್ಲಿ=india+in | S [ ಜನರು=people@people-in-general-with(ಜನರು) ] | O2 ಅನೇಕ=many ಬಗೆಯ=kind+GENITIVE>different ಮಸಾಲೆಗಳನ್ನು=spice+PLURAL+ACCUSATIVE | V2 ಬಳಸಿ=use+CONVERB>with | V ಅಡುಗೆ_ಮಾಡುತ್ತಾರೆ=cook .
      also: (P S O2-V2) V
      not: ಅಡುಗೆ_ಮಾಡುತ್ತಾರೆ > ಅಡುಗೆ_ಮಾಡುತ್ತದೆ / ಅಡುಗೆ_ಮಾಡುತ್ತವೆ / ಅಡುಗೆ_ಮಾಡುತ್ತಾನೆ @verb-agrees
    people-in-general.2:
      say: S ಜನರು=people@people-in-general-with(ಜನರು) | O ಬೃಹತ್=huge ಪ್ರಮಾಣದ=amount+GENITIVE ಆಹಾರವನ್ನು=food+ACCUSATIVE | V ವ್ಯರ್ಥ_ಮಾಡುತ್ತಾರೆ=waste .
      also: O S V
      not: ಜನರು > ಜನರಿಗೆ / ಜನರನ್ನು / ಜನರಲ್ಲಿ @subject-case(NOMINATIVE)
    people-in-general.3:
      say: O ಪ್ರತಿಯೊಂದು=every:ಪ್ರತಿಯೊಂದು ಶೀರ್ಷಿಕೆಯನ್ನೂ=headline+ACCUSATIVE | V ನಂಬಬಾರದು=believe+should+not@negation-with(-ಬಾರದು) .
      not: ನಂಬಬಾರದು > ನಂಬಬೇಕು ಇಲ್ಲ / ಇಲ್ಲ ನಂಬಬೇಕು / ನಂಬು ಇಲ್ಲ @negation-with(-ಬಾರದು)
      notes: left-unsaid
    people-in-general.4:
      say: P ಇಲ್ಲಿ=here | S [ ಜನರು=people@people-in-general-with(ಜನರು) ] | T ಸಾಮಾನ್ಯವಾಗಿ=normally | O ಮದುವೆಯನ್ನು=wedding+ACCUSATIVE | M ಹೇಗೆ=how | V ಆಚರಿಸುತ್ತಾರೆ=celebrate ?
      also: ((P S T O) M / (P S T) M O) V
    people-in-general.5:
      say: P ಕರಾವಳಿಯ=coastal ಹಳ್ಳಿಗಳಲ್ಲಿ=village+PLURAL+in | S [ ಜನರು=people@people-in-general-with(ಜನರು) ] | T ಸಾಮಾನ್ಯವಾಗಿ=generally | M ಹೆಚ್ಚು=more | O ಮೀನು=fish | V ತಿನ್ನುತ್ತಾರೆ=eat .
      also: (P S T) (M O) V
    story.1:
      say: O ಆರ್ಥಿಕತೆಯ=economy+GENITIVE ಕುರಿತ=about:ಕುರಿತ ಲಿಯೋನ=leo+GENITIVE ಗಂಭೀರ=serious ಲೇಖನಗಳನ್ನು=article+PLURAL+ACCUSATIVE | S ಜನರು=people | T ಅಪರೂಪಕ್ಕೆ=rarely | V ಓದುತ್ತಾರೆ=read .
    story.2:
      say: T ಒಂದು_ದಿನ=one-day | S ಅವನು=he | O2 ಗಿಳಿಯನ್ನು=parrot+ACCUSATIVE | V2 ರಕ್ಷಿಸಲು=rescue+so-that | O ಮರ=tree | V ಹತ್ತುತ್ತಾನೆ=climb , | L3 ಆದರೆ=but>and | V3 ಇಳಿಯಲು=descend+INFINITIVE | V3b ಆಗುವುದಿಲ್ಲ=can:ಆಗು+not .
      clauses: 3=main
    story.3:
      say: S ಗಿಳಿ=parrot | P ಮನೆಗೆ=home+to | V ಹಾರಿಹೋಗುತ್ತದೆ=fly+go , | L2 ಆದರೆ=but | O2 ಲಿಯೋನನ್ನು=leo+ACCUSATIVE | S2 ಅಗ್ನಿಶಾಮಕ_ಸಿಬ್ಬಂದಿ=firefighter | V2 ರಕ್ಷಿಸುತ್ತಾರೆ=rescue .
      clauses: 2=main
    story.4:
      say: T ಮರುದಿನ=next+day:ಮರುದಿನ ಬೆಳಿಗ್ಗೆ=morning | P ಎಲ್ಲಾ=all>every ಪತ್ರಿಕೆಗಳಲ್ಲೂ=newspaper+PLURAL+in | O ಅವನ=his ಫೋಟೋವನ್ನು=photo+ACCUSATIVE | V ಮುದ್ರಿಸಲಾಗುತ್ತದೆ=print+PASSIVE .
    story.5:
      say: T ಹತ್ತು=ten ವರ್ಷಗಳ=year+PLURAL+GENITIVE ನಂತರ=after | Tb ಕೊನೆಗೂ=finally | S ನಾನು=i | C ಪ್ರಸಿದ್ಧ_ವ್ಯಕ್ತಿ=celebrity | V ಆಗಿದ್ದೇನೆ=become+PERFECT>be !
  questions:
    - ಲಿಯೋನ ಲೇಖನಗಳು ಯಾವುದರ ಬಗ್ಗೆ? | ಆರ್ಥಿಕತೆಯ ಬಗ್ಗೆ. | ಕಾಡುಪ್ರಾಣಿಗಳ ಬಗ್ಗೆ. | ಪ್ರಸಿದ್ಧ ವ್ಯಕ್ತಿಗಳ ಬಗ್ಗೆ.
    - ಗಿಳಿಗೆ ಏನಾಗುತ್ತದೆ? | ಅದು ಮನೆಗೆ ಹಾರಿಹೋಗುತ್ತದೆ. | ಅಗ್ನಿಶಾಮಕ ಸಿಬ್ಬಂದಿ ಅದನ್ನು ಹಿಡಿಯುತ್ತಾರೆ. | ಅದು ಮರದಲ್ಲೇ ಉಳಿಯುತ್ತದೆ.

guessing:
  title: ಊಹೆಗಳು
  patterns:
    what-may-be:
      name: ಏನು ನಿಜವಿರಬಹುದು ಎಂದು ಹೇಳುವುದು
      shape: S P V+ಬಹುದು
      notes: possibility-with(-ಬಹುದು) word-never-changes(-ಬಹುದು)
      forms:
        - ಇದೆ → ಇರಬಹುದು
        - ತಲುಪು → ತಲುಪಬಹುದು, ತಲುಪದಿರಬಹುದು
    must-or-seems:
      name: ನಿಜವಿರಲೇಬೇಕು ಅಥವಾ ಹಾಗೆ ತೋರುತ್ತದೆ ಎನ್ನುವುದು
      shape:
        - … S ಇರಬೇಕು
        - S C+ಇರುವಂತೆ ತೋರುತ್ತದೆ
      notes: deduction-with(ಇರಬೇಕು) seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ)
  sentences:
    what-may-be.1:
      say: S ಕೀಲಿಗಳು=key+PLURAL | P ನಿನ್ನ=your ಬೆನ್ನುಚೀಲದಲ್ಲಿ=backpack+in | V ಇರಬಹುದು=be+may@possibility-with(-ಬಹುದು) .
      also: P S V
      not: ಇರಬಹುದು > ಇವೆ ಬಹುದು / ಬಹುದು ಇವೆ / ಇದ್ದಬಹುದು @possibility-with(ಇರಬಹುದು)
    what-may-be.2:
      say: E ನಿಮಗೆ=you:ನೀವು+DATIVE | S ಸಣ್ಣ=small:ಸಣ್ಣ>mild ಸೋಂಕು=infection | V ಇರಬಹುದು=be+may>have+may@possibility-with(-ಬಹುದು) .
      also: S E V
      not: ನಿಮಗೆ > ನೀವು / ನಿಮ್ಮನ್ನು @experiencer-case(DATIVE) / ನಿನಗೆ @polite-you(ನಿಮಗೆ)
    what-may-be.3:
      say: T ಇಂದು_ರಾತ್ರಿ=tonight | S ಹಿಮಬಿರುಗಾಳಿ=snowstorm | V ಬೀಸಬಹುದು=blow+may@possibility-with(-ಬಹುದು) .
      also: S T V
    what-may-be.4:
      say: O ಆ=that ಅಣಬೆಗಳನ್ನು=mushroom+PLURAL+ACCUSATIVE | V ತಿನ್ನಬೇಡಿ=eat+not+IMPERATIVE , | L2 [ ಏಕೆಂದರೆ=because ] | S2 [ ಅವು=they:ಅವು ] | C2 ವಿಷಕಾರಿ=poisonous | V2 ಆಗಿರಬಹುದು=be:ಆಗಿರು+may@possibility-with(-ಬಹುದು) .
      also: S2 C2 V2 , O V
    what-may-be.5:
      say: S [ ನಾವು=we ] | T ಸೂರ್ಯಾಸ್ತದ=sunset+GENITIVE ಮೊದಲು=before | P ಬಂದರನ್ನು=harbor+ACCUSATIVE | V ತಲುಪದಿರಬಹುದು=reach+not+may@possibility-with(-ಬಹುದು) .
      also: (S T P) V
      not: ತಲುಪದಿರಬಹುದು > ತಲುಪಬಹುದು ಇಲ್ಲ / ಇಲ್ಲ ತಲುಪಬಹುದು @negative-in-verb / ತಲುಪುವುದಿಲ್ಲಬಹುದು @form-of-word(ತಲುಪು,ತಲುಪದಿರಬಹುದು)
    must-or-seems.1:
      say: E [ ನಿಮಗೆ=you:ನೀವು+DATIVE ] | M [ ನಿಮ್ಮ=your:ನಿಮ್ಮ ] ಮಗಳ=daughter+GENITIVE ಬಗ್ಗೆ=about | S ತುಂಬಾ=very ಹೆಮ್ಮೆ=proud:ಹೆಮ್ಮೆ | V ಇರಬೇಕು=must-deduction@deduction-with(ಇರಬೇಕು) .
      also: M E S V
      not: ಇರಬೇಕು > ಇದೆ ಬೇಕು / ಬೇಕು ಇದೆ / ಇದ್ದಬೇಕು @deduction-with(ಇರಬೇಕು)
    must-or-seems.2:
      say: E2 ನೊವಾಕ್_ಅವರಿಗೆ=ms-novak+DATIVE | M2 ನನ್ನ=my ಪ್ರಗತಿಯ=progress+GENITIVE ಬಗ್ಗೆ=about | S2 ತೃಪ್ತಿ=satisfied:ತೃಪ್ತಿ | V2 ಇರುವಂತೆ=be+as-if>seem@seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ) | V ತೋರುತ್ತದೆ=seem .
      clauses: 2=C
      also: M2 E2 S2 V2 V
      not: ಇರುವಂತೆ > ಇರಲು / ಇರುವ / ಇದ್ದು @seeming-with(-ಅಂತೆ_ತೋರುತ್ತದೆ)
    must-or-seems.3:
      say: P ಈ=this ಲೆಕ್ಕಾಚಾರಗಳಲ್ಲಿ=calculation+PLURAL+in | S [ ಏನೋ=something ] ತಪ್ಪು=mistake | V ಇರಬೇಕು=must-deduction@deduction-with(ಇರಬೇಕು) .
      also: S P V
    must-or-seems.4:
      say: S ಈ=this ಹೋಟೆಲಿನ=hotel+GENITIVE ಬೆಲೆಗಳು=price+PLURAL | C ನ್ಯಾಯಯುತವಾಗಿರುವಂತೆ=reasonable+be+as-if@seeming-with(-ಅಂತೆ_ತೋರು) | V ತೋರುತ್ತವೆ=seem .
      not: ನ್ಯಾಯಯುತವಾಗಿರುವಂತೆ > ನ್ಯಾಯಯುತವಾಗಿರಲು / ನ್ಯಾಯಯುತವಾದ / ನ್ಯಾಯಯುತವನ್ನು @seeming-with(-ಅಂತೆ_ತೋರು)
    must-or-seems.5:
      say: S ಈ=this ಕಡಗ=bracelet | C ತುಂಬಾ=very ಅಗ್ಗವಾಗಿದೆ=cheap+be , | L2 [ ಹಾಗಾಗಿ=so ] | S2 [ ಇದು=this:ಇದು>it ] | C2 ನಕಲಿ=fake | V2 ಇರಬೇಕು=must-deduction@deduction-with(ಇರಬೇಕು) .
      clauses: 2=main
    story.1:
      say: S2 ಸಾರಾ=sara | P2 ಮನೆಗೆ=home+to | V2 ಬಂದಾಗ=come+when-link | P ಮೇಜಿನ=table+GENITIVE ಮೇಲೆ=on | S ಒಂದು=INDEFINITE ವಿಚಿತ್ರ=strange ಕಪ್ಪು=black ವಸ್ತು=object | V ಕಾಣಿಸುತ್ತದೆ=appear:ಕಾಣಿಸು>find .
    story.2:
      say: S2 ಅದು=it | C2 ಒಮರ್=omar ಜ್ವಾಲಾಮುಖಿಗಳ=volcano+PLURAL+GENITIVE ಪಾಠಕ್ಕಾಗಿ=lesson+for ತಂದ=bring+PAST+PARTICIPLE ಕಲ್ಲು=rock | V2 ಇರಬಹುದು=be+may | L2 ಎಂದು=that-clause | S ಅವಳು=she | V ಅಂದುಕೊಳ್ಳುತ್ತಾಳೆ=think:ಅಂದುಕೊಳ್ಳು .
      clauses: 2=O
    story.3:
      say: S ಇದು=this:ಇದು | M ಹತ್ತು_ಲಕ್ಷ=million ವರ್ಷ=year | V ಹಳೆಯದಿರಬೇಕು=old+must-deduction !
    story.4:
      say: E2 ಒಮರ್‌ಗೆ=omar+DATIVE | V2 ಮುಜುಗರವಾದಂತೆ=embarrassed+as-if | V ತೋರುತ್ತದೆ=seem , | M3 ಮೆಲ್ಲಗೆ=quietly | P3 ಅದರ=it+GENITIVE ಮೇಲೆ=on | O3 ಒಂದು=INDEFINITE ಮೇಣದಬತ್ತಿ=candle | V3 ಇಡುತ್ತಾನೆ=put .
      clauses: 2=C 3=main
    story.5:
      say: S ಸಾರಾ=sara | R2 ಅವನಿಗೆ=he+to | V2 ಮುತ್ತಿಟ್ಟು=kiss+CONVERB , | O ತನ್ನ=her:ತನ್ನ ಹುಟ್ಟುಹಬ್ಬದ=birthday+GENITIVE ಕೇಕಿನ=cake+GENITIVE ಒಂದು=one ತುಂಡನ್ನು=piece+ACCUSATIVE | M ಧೈರ್ಯದಿಂದ=bravely | V ತಿನ್ನುತ್ತಾಳೆ=eat .
  questions:
    - ಆ ವಸ್ತು ಏನೆಂದು ಸಾರಾ ಅಂದುಕೊಳ್ಳುತ್ತಾಳೆ? | ಕಲ್ಲು. | ಟೋಪಿ. | ಆಟಿಕೆ.
    - ಆ ವಸ್ತು ನಿಜವಾಗಿ ಏನು? | ಕೇಕ್. | ದೀಪ. | ಬ್ರೆಡ್.

obstacles:
  title: ಅಡೆತಡೆಗಳು
  patterns:
    too-or-enough:
      name: ಅತಿಯಾಯಿತು ಅಥವಾ ಸಾಕಷ್ಟಿದೆ ಎನ್ನುವುದು
      shape:
        - S M+ಗೆ ತೀರಾ C
        - S V+ಉವಷ್ಟು C
      notes: too-much-with(ತೀರಾ) enough-with(-ಉವಷ್ಟು)
      forms:
        - ಕತ್ತರಿಸು → ಕತ್ತರಿಸುವಷ್ಟು
        - ಆಡು → ಆಡುವಷ್ಟು
    against-expectation:
      name: ಹಾಗಿದ್ದರೂ ನಿಜ ಎನ್ನುವುದು
      shape: S V+ಅರೂ S V
      notes: although-with(-ಅರೂ) clause-before-main
      forms:
        - ಇದ್ದರೆ → ಇದ್ದರೂ
        - ಮಾಡಿದರೆ → ಮಾಡಿದರೂ
  sentences:
    too-or-enough.1:
      say: S ಈ=this ಬೀದಿ=street | M ಬಸ್ಸಿಗೆ=bus+for | C ತೀರಾ=too@too-much-with(ತೀರಾ) ಕಿರಿದಾಗಿದೆ=narrow+be .
      also: M S C
      not: ಬಸ್ಸಿಗೆ > ಬಸ್ಸು / ಬಸ್ಸನ್ನು / ಬಸ್ಸಿನ @form-needed(DATIVE)
    too-or-enough.2:
      say: S ಚಾಕು=knife | O2 ಅನಾನಸ್=pineapple | V2 ಕತ್ತರಿಸುವಷ್ಟು=cut+enough@enough-with(-ಉವಷ್ಟು) | C ಹರಿತವಾಗಿಲ್ಲ=sharp+be+not .
      also: O2 V2 S C
      not: ಕತ್ತರಿಸುವಷ್ಟು > ಕತ್ತರಿಸು ಸಾಕು / ಸಾಕು ಕತ್ತರಿಸು / ಕತ್ತರಿಸಲಷ್ಟು @enough-with(-ಉವಷ್ಟು)
    too-or-enough.3:
      say: E [ ನನಗೆ=i+DATIVE ] | O2 ಚದುರಂಗ=chess | V2 ಆಡುವಷ್ಟು=play+enough@enough-with(-ಉವಷ್ಟು) | S ತಾಳ್ಮೆ=patience | V ಇಲ್ಲ=be+not>have+not .
      also: O2 V2 (E S) V
      not: ಆಡುವಷ್ಟು > ಆಡು ಸಾಕು / ಸಾಕು ಆಡು / ಆಡುತ್ತೇನಷ್ಟು @enough-with(-ಉವಷ್ಟು)
    too-or-enough.4:
      say: P ಸಾಗರದಲ್ಲಿ=ocean+in | S ಪ್ಲಾಸ್ಟಿಕ್=plastic | M ತೀರಾ=too@too-much-with(ತೀರಾ) ಹೆಚ್ಚು=much:ಹೆಚ್ಚು | V ಇದೆ=exist .
      also: (P M S / S P M / M S P) V
    too-or-enough.5:
      say: E ನಿಮ್ಮ=your:ನಿಮ್ಮ ಮಗನಿಗೆ=son+DATIVE | M2 ಒಬ್ಬನೇ=alone:ಒಬ್ಬನೇ | V2 ಪ್ರಯಾಣಿಸುವಷ್ಟು=travel+enough@enough-with(-ಉವಷ್ಟು) | V ವಯಸ್ಸಾಗಿದೆಯೇ=old:ವಯಸ್ಸಾದ+be+QUESTION ?
      also: M2 V2 E V
    against-expectation.1:
      say: S2 ಕಾಲುದಾರಿ=path | C2 ಕಡಿದಾಗಿದ್ದರೂ=steep+be+although@although-with(-ಅರೂ) | S [ ನಾವು=we ] | P ತುದಿಯನ್ನು=top+ACCUSATIVE | V ತಲುಪಿದೆವು=reach+PAST .
      also: (S S2 C2 P / S2 C2 P S) V
      not: ಕಡಿದಾಗಿದ್ದರೂ > ಕಡಿದಾಗಿದ್ದರೆ / ಕಡಿದಾಗಿತ್ತರೂ / ಕಡಿದಾದ @although-with(ಕಡಿದಾಗಿದ್ದರೂ)
    against-expectation.2:
      say: S2 ಪ್ರತಿಭೆ=talent>talented | V2 ಇದ್ದರೂ=be+although@although-with(-ಅರೂ) | E ಅವಳಿಗೆ=she+DATIVE | M ಹೆಚ್ಚು=much:ಹೆಚ್ಚು | S ಆತ್ಮವಿಶ್ವಾಸ=confidence | V ಇಲ್ಲ=be+not>have+not .
      also: (E S2-V2) (M S) V
      not: ಇದ್ದರೂ > ಇದೆರೂ / ಇರುವುದು / ಇದ್ದರೆ @although-with(ಇದ್ದರೂ)
    against-expectation.3:
      say: T2 ಆಗಾಗ=often | S2 ಒತ್ತಡ=stress>stressful | V2 ಇದ್ದರೂ=be+although@although-with(-ಅರೂ) | S [ ನಾನು=i ] | O [ ನನ್ನ=my ] ವೃತ್ತಿಯನ್ನು=profession+ACCUSATIVE | V ಪ್ರೀತಿಸುತ್ತೇನೆ=love .
      also: ((T2 S2)-V2 S O) V / S O V , (T2 S2) V2
    against-expectation.4:
      say: T2 ಆಗಾಗ=often | V2 ಜಗಳವಾಡಿದರೂ=argue+although@although-with(-ಅರೂ) | S [ ಅವರು=they ] | O ಒಬ್ಬರನ್ನೊಬ್ಬರು=each-other:ಒಬ್ಬರನ್ನೊಬ್ಬರು | V ಗೌರವಿಸುತ್ತಾರೆ=respect-verb .
      also: S T2 V2 O V
      not: ಜಗಳವಾಡಿದರೂ > ಜಗಳವಾಡುತ್ತಾರೂ / ಜಗಳವಾಡುವುದು / ಜಗಳವಾಡುರೂ @although-with(ಜಗಳವಾಡಿದರೂ)
    against-expectation.5:
      say: S2 [ ನಾನು=i ] | O2 ಹೆಲ್ಮೆಟ್=helmet | V2 ಧರಿಸಿದ್ದರೂ=wear+although@although-with(-ಅರೂ) | S [ ಅವನು=he ] | O ನನ್ನನ್ನು=i+ACCUSATIVE | V ಗುರುತಿಸಿದನು=recognize+PAST .
      also: (S2-O2-V2 S O) V
    story.1:
      say: M ನೀನಾಳ=nina+GENITIVE ಹುಟ್ಟುಹಬ್ಬದ=birthday+GENITIVE ಪಾರ್ಟಿಗೆ=party+for | S ಟಾಮ್‌ನ=tom+GENITIVE ರೆಸ್ಟೋರೆಂಟ್=restaurant | C ತೀರಾ=too ಚಿಕ್ಕದು=small .
    story.2:
      say: R2 ಎಲ್ಲರಿಗೂ=everyone+for | S2 ಸಾಕಾಗುವಷ್ಟು=suffice+enough ಆಹಾರ=food | V2 ಇದ್ದರೂ=be+although>have+although , | E ಅವನ=he+GENITIVE ಬಳಿ=near:ಬಳಿ>with | S ಹನ್ನೆರಡು=twelve ಕುರ್ಚಿಗಳು=chair+PLURAL ಮಾತ್ರ=only | V ಇವೆ=be>have .
    story.3:
      say: S2 ಜೋರು=loud ಸಂಗೀತ=music | C2 ಸ್ವಲ್ಪವೂ=a-little+even ಇಷ್ಟವಿಲ್ಲದಿದ್ದರೂ=like:ಇಷ್ಟ+not+although>hate+although , | S ಸಿಲ್ವಾ_ಅವರು=mr-silva | M ಉದಾರವಾಗಿ=generously | O ತಮ್ಮ=his:ತಮ್ಮ ತೋಟವನ್ನು=garden+ACCUSATIVE | V ಬಿಟ್ಟುಕೊಡುತ್ತಾರೆ=offer:ಬಿಟ್ಟುಕೊಡು .
    story.4:
      say: T ಮಧ್ಯರಾತ್ರಿ=midnight | S ವಿದ್ಯಾರ್ಥಿಗಳು=student+PLURAL | V2 ಕುಣಿಯಲಾಗದಷ್ಟು=dance:ಕುಣಿ+can+not+so-degree | V ಸುಸ್ತಾಗುತ್ತಾರೆ=tired+become , | S3 ಸಂಗೀತ=music | V3 ನಿಲ್ಲುತ್ತದೆ=stop .
      clauses: 3=main
    story.5:
      say: X ದಯವಿಟ್ಟು=please | O ಇನ್ನೊಂದೇ=more+one+only ಒಂದು=one ಹಾಡು=song , | M ಸ್ವಲ್ಪ=a-little ಜೋರಾಗಿ=loudly | V ಹಾಕಿ=put:ಹಾಕು+IMPERATIVE !
  questions:
    - ಟಾಮ್ ಬಳಿ ಯಾವುದು ಸಾಕಷ್ಟಿಲ್ಲ? | ಕುರ್ಚಿಗಳು. | ಆಹಾರ. | ತಟ್ಟೆಗಳು.
    - ಮಧ್ಯರಾತ್ರಿ ಯಾರಿಗೆ ಇನ್ನೂ ಸಂಗೀತ ಬೇಕು? | ಸಿಲ್ವಾ ಅವರಿಗೆ. | ನೀನಾಗೆ. | ವಿದ್ಯಾರ್ಥಿಗಳಿಗೆ.
