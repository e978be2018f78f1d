name: Bahasa Indonesia
tag: id-ID
direction: ltr
spacing: words
capitals: standard
alphabet: a-z
quotes: “ ”
readings: none
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first question-word-in-place
  any=RELATIVE,where-link: relative-word-first
  S: subject-first subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V: verb-first-in-command verb-after-subject verb-before-object verb-before-clause verb-first-no-subject verb-after-linker verb-after-opener
  V=exist: verb-before-new-subject
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb detail-after-description
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T: time-first time-after-verb time-after-subject time-before-verb detail-after-description
  T=always,often,sometimes,rarely,seldom,usually,never,ever,already,still,yet,normally,generally: frequency-before-verb
  T=for-duration,once,twice,time-occasion: duration-after-verb
  P: place-first place-after-verb place-before-time place-after-subject place-before-verb
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb detail-before-description
  M=than: standard-after-adjective
  E=i,you,you-plural,we,he,she,they: doer-before-verb
  E=by: doer-after-verb
  E: experiencer-after-verb experiencer-first
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb
  X=QUESTION: question-particle-first($X)
  X=not: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,may,seem,should,must-deduction,unfortunately,frankly,of-course,admittedly,turn-out,think,say,on-reflection,with-all-due-respect: comment-first
  X: adverb-before-verb
