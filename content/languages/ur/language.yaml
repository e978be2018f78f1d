name: اردو
tag: ur-PK
direction: rtl
spacing: words
capitals: none
alphabet: Arabic
quotes: ” “
readings: written
accepted-words: Anki
reviews: 1
order:
  X=QUESTION: question-particle-first(کیا) question-particle-last(کیا)
  any=RELATIVE,where-link,whose-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-in-place
  X=not: negation-before-verb negation-after-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations,listen: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak,dear: address-first address-last
  X=perhaps,may,probably,of-course,admittedly,frankly,unfortunately,with-all-due-respect,on-reflection: comment-first
  X=wish: particle-first(کاش)
  T=always,often,sometimes,ever,never,usually,normally,generally,rarely,seldom,already,still,yet: frequency-before-verb
  M=than: standard-before-adjective
  L=then: correlative-opens-main($L)
  L=only: not-only-with(نہ_صرف,بلکہ)
  L=either: either-or-with(یا_تو_…_یا)
  Lb=but-rather: linker-before-verb
  Lb=or: either-or-with(یا)
  V=CONVERB: converb-before-main
  S: subject-first thing-after-experiencer subject-before-verb subject-before-complement subject-after-complement
  V: verb-last verb-after-object verb-after-subject verb-before-clause
  Vb: verbs-together verb-last
  O: object-after-receiver object-before-receiver object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-before-verb
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  E: experiencer-first experiencer-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject
  M: manner-before-verb detail-before-description manner-first
  L: linker-between-clauses linker-first linker-last linker-after-subject linker-before-verb
  X: adverb-before-verb
