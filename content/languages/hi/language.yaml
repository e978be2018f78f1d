name: हिन्दी
tag: hi-IN
direction: ltr
spacing: words
capitals: none
alphabet: Devanagari
quotes: “ ”
readings: written
accepted-words: Anki
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much: question-word-before-verb question-word-in-place
  any=RELATIVE,where-link,whose-link: relative-word-first
  X=QUESTION: question-particle-first(क्या) question-particle-last(क्या)
  X=not: negation-before-verb negation-after-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=perhaps,probably,of-course,frankly,unfortunately,admittedly,with-all-due-respect,on-reflection: comment-first
  X=wish: particle-first(काश)
  L=then,nevertheless,thus: correlative-opens-main($L)
  L=that-clause: content-after-verb
  L=before,after,for,without,instead-of,despite,because-of: linker-last
  X=whether: question-particle-last(या_नहीं)
  M=than: standard-before-adjective
  T=always,often,sometimes,ever,never,already,still,yet,usually,rarely,seldom: frequency-before-verb
  V=CONVERB: converb-before-main
  V=INFINITIVE: main-verb-before-helper infinitive-last
  V=STEM: main-verb-before-helper
  Vb=can,may,may-allowed,must,should,want,prefer: helper-after-verb
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V: verb-last verb-after-object verbs-together verb-after-subject
  Vb: verb-last verbs-together
  O: object-after-receiver object-before-verb object-after-subject
  R: receiver-before-object receiver-before-verb receiver-after-object
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  E: experiencer-first experiencer-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject
  M: manner-first manner-before-verb detail-before-description
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-last
  X: adverb-before-verb
