name: Tagalog
tag: fil-PH
direction: ltr
spacing: words
capitals: standard
alphabet: a-z ñ
quotes: “ ”
readings: none
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  S=i,you,you-plural,he,she,we,they,it: clitic-second clitic-cluster
  S: subject-after-complement subject-after-verb subject-before-complement subject-before-verb subject-after-topic
  V: verb-after-negation relative-after-noun verb-first-in-command verb-first verb-after-question-word verb-after-opener verb-before-object verb-after-subject verb-after-experiencer verb-after-linker
  Vb: second-verb-follows
  E=i,you,you-plural,he,she,we,they,it: clitic-second clitic-cluster
  E=ERGATIVE: doer-after-verb doer-before-verb
  E: experiencer-after-verb experiencer-before-verb
  O: object-after-verb object-after-subject object-before-verb
  R: receiver-after-verb receiver-after-object receiver-before-verb
  C: relative-after-noun complement-first complement-after-verb complement-after-subject complement-before-verb
  A=TOPIC: topic-first topic-before-comment
  T=always,often,sometimes,usually,rarely,seldom,normally,generally: frequency-before-verb
  T: time-first time-before-verb time-after-verb detail-after-description time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject detail-after-description detail-before-description
  M: manner-before-verb manner-after-verb detail-after-description detail-before-description manner-first
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  L=TOPIC: linker-after-subject linker-before-verb
  L=NOMINALIZER: subject-marker(ang)
  X=not,never: negation-first negation-before-verb negation-before-denied
  X=QUESTION: particle-second(ba) clitic-cluster
  X=POLITE: particle-second(po) clitic-cluster
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=already,still,yet,also,only,simply,no-sooner,first-adv,SOFTENER,EMPHASIS,CONTRAST,CHANGE_OF_STATE,EVIDENTIAL,CONDITIONAL: clitic-second clitic-cluster
  X: adverb-before-verb adverb-after-verb detail-after-description
