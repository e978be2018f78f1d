name: ಕನ್ನಡ
tag: kn-IN
direction: ltr
spacing: words
capitals: none
alphabet: Kannada
quotes: “ ”
readings: automatic
accepted-words: Anki MB
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place
  V=RELATIVE: relative-before-noun
  V=CONVERB: converb-before-main
  V=INFINITIVE: main-verb-before-helper infinitive-last
  Vb=can,want,start,begin,let,must,may,plan-verb,AUXILIARY: helper-after-verb
  L=that-clause,QUOTATIVE: quotative-after-quote($L)
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom: frequency-before-verb
  M=than: standard-before-adjective
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=not: negation-after-denied negation-last
  X=perhaps,probably,unfortunately,of-course,frankly,admittedly,incidentally,generally,on-reflection,with-all-due-respect,quite-possibly: comment-first
  S: thing-after-experiencer subject-first subject-after-topic subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V: verb-last verb-after-object verb-after-subject verb-after-experiencer verbs-together verb-before-clause
  Vb: second-verb-follows verb-last
  O: object-after-receiver object-before-verb object-after-subject
  R: receiver-before-object receiver-before-verb receiver-after-object
  C: complement-before-verb complement-after-subject complement-after-object complement-first
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first time-before-verb time-after-subject time-before-place
  P: place-first place-before-verb place-after-subject
  M: manner-before-verb detail-before-description manner-first
  L: linker-last linker-between-clauses linker-opens-sentence linker-first linker-after-verb linker-after-subject linker-before-verb
  X: adverb-before-verb
