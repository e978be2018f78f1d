name: ქართული
tag: ka-GE
direction: ltr
spacing: words
capitals: none
alphabet: ა-ჰ
quotes: „ “
readings: automatic
accepted-words: Anki
reviews: 2
order:
  any=RELATIVE: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-first
  any=never,nobody,nothing: negation-before-verb
  any=FOCUS: focus-before-verb
  S: thing-after-experiencer subject-first subject-before-complement subject-before-verb subject-after-complement subject-after-verb
  V=think,know,say,tell,ask,want,realize,ask-request,tell-instruct,prefer,mean,prove,recommend: verb-before-clause
  V=can,may,may-allowed: helper-before-verb
  V: verb-after-question-word verb-last verb-first-in-command verb-before-object verb-after-experiencer verb-after-subject verb-after-object verb-before-clause verb-first-no-subject verb-after-linker verb-after-opener verbs-together
  Vb: second-verb-follows verbs-together
  O: object-between-verbs object-before-verb object-after-receiver object-after-verb object-after-subject object-before-receiver
  R: receiver-before-object receiver-before-verb receiver-after-object receiver-after-verb
  C: complement-before-verb complement-after-object complement-after-verb complement-after-subject complement-first
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=often,always,sometimes,rarely,seldom,usually,normally,already,still,yet,ever: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb detail-between-verbs time-after-verb
  P: place-first place-before-verb detail-between-verbs place-after-verb place-after-subject place-before-time
  M=than: standard-before-adjective standard-after-adjective
  M: manner-before-verb detail-between-verbs manner-first manner-after-verb detail-before-description detail-after-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  L=CONTRAST: particle-second(კი)
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=VOCATIVE: address-first address-last
  X=OPTATIVE: particle-first($X)
  X=QUESTION: question-particle-first($X)
  X=of-course,frankly,admittedly,unfortunately,perhaps,may,seem,on-reflection,with-all-due-respect: comment-first aside-after-phrase
  X: adverb-before-verb adverb-after-verb
