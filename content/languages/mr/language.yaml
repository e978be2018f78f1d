name: मराठी
tag: mr-IN
direction: ltr
spacing: words
capitals: none
alphabet: Devanagari
quotes: “ ”
readings: written
accepted-words: Anki MB
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-in-place
  S: thing-after-experiencer subject-first subject-after-topic subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V=CONVERB: converb-before-main
  V=ATTRIBUTIVE: relative-before-noun
  V: verb-last verbs-together verb-before-clause verb-after-object verb-after-experiencer verb-after-subject verb-first-no-subject
  Vb=can,must,must-deduction,should,may,let,start,begin,continue,AUXILIARY,PASSIVE: helper-after-verb
  Vb: verb-last verbs-together
  O: object-after-receiver object-before-receiver object-before-verb object-after-subject thing-after-experiencer detail-before-description object-after-verb
  R: receiver-before-object receiver-after-object receiver-before-verb receiver-after-verb
  C: complement-after-object complement-before-verb complement-after-subject complement-first complement-after-verb
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom,generally: frequency-before-verb
  T: time-after-subject time-first time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject place-after-verb
  M=than: standard-before-adjective
  M: manner-before-verb detail-before-description manner-first manner-after-verb
  E=by: doer-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  L=QUOTATIVE: quotative-after-quote($L)
  L=then,nevertheless,thus,no-sooner: correlative-opens-main($L)
  L: linker-between-clauses linker-first linker-last linker-after-subject linker-after-verb linker-before-verb
  X=not: negation-last negation-after-denied negation-before-verb
  X=QUESTION: question-particle-last(का) question-particle-after-focus(का)
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=probably,perhaps,of-course,frankly,unfortunately,admittedly,on-reflection,with-all-due-respect,incidentally: comment-first
  X: adverb-before-verb adverb-after-verb
