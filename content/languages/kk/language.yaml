name: Қазақша
tag: kk-KZ
direction: ltr
spacing: words
capitals: standard
alphabet: а-я ёәғқңөұүһі
quotes: « »
readings: automatic
accepted-words: Anki
reviews: 2
order:
  Xb=QUESTION: question-particle-last($Xb)
  X=QUESTION: question-particle-last($X)
  X=not: negation-after-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,leo,tom,nina,omar,sara,mr-silva,ms-novak: address-first address-last
  X=of-course,probably,perhaps,frankly,unfortunately,admittedly,on-reflection,with-all-due-respect,incidentally,judging-by: comment-first aside-after-phrase
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-in-place
  S: thing-after-experiencer subject-first subject-before-complement subject-before-verb subject-after-topic subject-after-complement
  V=CONVERB: converb-before-main
  V=INFINITIVE: infinitive-last
  V: relative-before-noun verb-last-in-subclause verb-last verbs-together verb-after-object verb-after-subject
  Vb=can,must,want,may,must-deduction,should,seem,may-allowed,AUXILIARY: helper-after-verb
  Vb: verb-last second-verb-follows
  O: object-after-receiver object-before-receiver object-before-verb object-after-subject detail-before-description
  R: receiver-before-object receiver-after-object receiver-before-verb detail-before-description
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  E: experiencer-first experiencer-before-verb
  T=always,often,sometimes,never,ever,still,yet,already,usually,rarely,seldom,normally,generally: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject detail-before-description
  M=than,as: standard-before-adjective
  M: manner-before-verb manner-first detail-before-description
  L=QUOTATIVE: quotative-after-quote($L)
  L: linker-between-clauses linker-opens-sentence linker-first linker-last linker-after-verb linker-before-verb linker-after-subject
  X: adverb-before-verb
