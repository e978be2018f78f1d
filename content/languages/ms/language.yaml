name: Bahasa Melayu
tag: ms-MY
direction: ltr
spacing: words
capitals: standard
alphabet: a-z
quotes: “ ”
readings: none
reviews: 2
order:
  any=who,what,which,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first question-word-in-place
  any=RELATIVE: relative-word-first
  S: subject-first subject-before-verb subject-before-complement subject-after-verb-in-question subject-after-complement subject-after-verb
  V: verb-first-in-command verb-after-subject verb-first-in-question verb-before-object verb-before-clause verb-first-no-subject verb-after-linker verb-after-opener
  V=exist: verb-before-new-subject
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb object-before-verb
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T: time-first time-after-verb time-after-subject time-before-verb detail-after-description
  T=often,always,sometimes,never,ever,rarely,seldom,usually,normally,generally: time-first frequency-before-verb
  P: place-first place-before-time place-after-verb place-after-subject place-before-verb
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb detail-before-description
  M=than: standard-after-adjective
  M=by: doer-after-verb
  E=i,we,you,he,she,they: doer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb
  X: adverb-before-verb adverb-after-verb
  X=QUESTION: question-particle-first(adakah)
  X=not: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,leo,tom,nina,sara,omar,mr-silva,dear: address-first address-last
  X=frankly,unfortunately,admittedly,of-course,perhaps,on-reflection,with-all-due-respect,may,probably,seem,must-deduction,should,wish: comment-first
