name: Українська
tag: uk-UA
direction: ltr
spacing: words
capitals: standard
alphabet: а-щ ьюяґєії
quotes: « »
readings: automatic
dictionary: uk
accepted-words: Anki Сілво Томову Томовому прийом доставка марширувати марширувала достовірний достовірні партитив
reviews: 1
order:
  X=QUESTION: question-particle-first(чи)
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  X=VOCATIVE: address-first address-last
  X=please: courtesy-last courtesy-before-verb aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=perhaps,probably,unfortunately,of-course,frankly,admittedly,incidentally,seem,must-deduction,may,on-reflection,with-all-due-respect,judging-by,tend,however: comment-first aside-after-phrase
  X=CONDITIONAL: clitic-cluster
  X=not: negation-before-verb negation-before-denied
  X: adverb-before-verb adverb-after-verb
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V=exist: verb-after-experiencer verb-before-new-subject
  V=CONVERB: infinitive-first
  V: verb-first-in-command verb-after-subject verb-after-experiencer verb-after-question-word verb-first-no-subject verb-before-object verb-after-object verb-after-opener verb-after-linker verb-before-clause
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-after-verb object-before-verb thing-after-experiencer object-after-subject
  R: receiver-before-verb receiver-before-object receiver-after-object receiver-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-after-verb complement-after-subject complement-after-object complement-first complement-before-verb
  T=always,often,sometimes,never,ever,already,still,yet,usually,rarely,seldom,normally,generally,just: frequency-before-verb
  T: time-first time-after-subject time-before-verb time-after-verb time-before-place
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first manner-before-verb detail-after-description detail-before-description manner-after-verb
  L=then,however: correlative-opens-main($L)
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-after-verb
