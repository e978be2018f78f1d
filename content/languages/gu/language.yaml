name: ગુજરાતી
tag: gu-IN
direction: ltr
spacing: words
capitals: none
alphabet: Gujarati
quotes: “ ”
readings: written
accepted-words: Anki MB
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place question-word-before-verb
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V=CONVERB: converb-before-main
  V: relative-before-noun content-before-verb verb-last verb-after-object verbs-together verb-after-subject verb-after-experiencer verb-before-clause verb-first-no-subject verb-after-linker
  Vb=not: negation-before-verb helper-after-verb
  Vb=can,must,should,may,must-deduction,let: helper-after-verb
  Vb: verb-last verbs-together second-verb-follows
  O: object-after-receiver object-before-receiver object-before-verb object-after-subject thing-after-experiencer object-after-verb
  R: receiver-before-object receiver-after-object receiver-before-verb receiver-after-verb
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom,generally: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject place-after-verb
  M=than: standard-before-adjective
  M: manner-first manner-before-verb detail-before-description manner-after-verb
  E=by: doer-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  L=LINKER: correlative-opens-main($L)
  L=that-clause: linker-first
  L: linker-between-clauses linker-first linker-last linker-after-subject linker-before-verb linker-after-verb
  X=QUESTION: question-particle-first(શું)
  X=not: negation-before-verb negation-last negation-before-denied negation-after-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak,dear: address-first address-last
  X=probably,perhaps,of-course,frankly,unfortunately,admittedly,wish,on-reflection,with-all-due-respect,incidentally: comment-first
  X: adverb-before-verb
