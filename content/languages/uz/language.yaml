name: Oʻzbekcha
tag: uz-UZ
direction: ltr
spacing: words
capitals: standard
alphabet: a-v x-z ʻʼ
quotes: « »
readings: none
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-in-place
  V=CONVERB: converb-before-main
  V=exist: verb-last
  Vb=must,should,may,may-allowed,must-deduction,seem,AUXILIARY: helper-after-verb
  M=than: standard-before-adjective
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom: frequency-before-verb
  E=by: doer-before-verb
  X=not: negation-after-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=of-course,unfortunately,perhaps,probably,frankly,admittedly,incidentally,think,opinion,on-reflection,with-all-due-respect,seem,say,wish: comment-first
  S: subject-first thing-after-experiencer subject-before-complement subject-before-verb subject-after-topic
  V: verb-last verb-after-object verb-after-subject verb-after-experiencer verbs-together verb-before-clause verb-first-no-subject
  Vb: verbs-together verb-last
  O: object-after-receiver object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-before-verb detail-before-description
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  T: time-first time-before-verb time-after-subject
  P: place-first place-before-verb place-after-subject detail-before-description
  M: detail-before-description manner-before-verb manner-first
  E: experiencer-first experiencer-before-verb
  L: linker-between-clauses linker-last linker-opens-sentence linker-first linker-after-subject linker-after-verb linker-before-verb
  X: adverb-before-verb adverb-after-verb
