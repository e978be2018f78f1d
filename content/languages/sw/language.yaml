name: Kiswahili
tag: sw-TZ
direction: ltr
spacing: words
capitals: standard
alphabet: a-z
quotes: “ ”
readings: none
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,how,how-many,how-much,how-long: question-word-in-place
  any=why: question-word-first
  S: subject-first subject-before-verb subject-after-verb subject-before-complement
  V=RELATIVE: relative-after-noun
  V=when-link,if,as-soon-as,unless: clause-before-main clause-after-main
  V=INFINITIVE: infinitive-first
  V: verb-first-in-command verb-after-subject verb-after-linker verb-before-object verb-first-no-subject verb-before-clause verb-after-opener content-after-verb clause-after-main clause-before-main
  Vb: second-verb-follows
  Vc: second-verb-follows
  O: object-after-receiver object-before-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=still,yet,already,never: frequency-before-verb frequency-after-verb
  T=for-duration,once,twice: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb
  E=by: doer-after-verb
  E: experiencer-first experiencer-after-verb
  L=RELATIVE,whose-link,where-link: relative-word-first
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X=QUESTION: question-particle-first(je)
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,leo,nina,sara,omar,tom,mr-silva,ms-novak: address-first address-last
  X=frankly,unfortunately,perhaps,probably,of-course,may,must-deduction,admittedly,with-all-due-respect,on-reflection: comment-first
  X: adverb-before-verb adverb-after-verb
