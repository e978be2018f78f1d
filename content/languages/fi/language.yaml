name: Suomi
tag: fi-FI
direction: ltr
spacing: words
capitals: standard
alphabet: a-z åäöšž
quotes: ” ”
readings: none
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  S: subject-after-verb-in-question thing-after-experiencer subject-first subject-before-verb subject-after-verb subject-before-complement subject-after-complement
  V=QUESTION: verb-first-in-question
  V=IMPERATIVE: verb-first-in-command
  V=not: helper-before-verb
  V=exist: verb-before-new-subject
  V: verb-after-experiencer verb-after-subject verb-after-question-word verb-first-no-subject verb-before-object verb-before-clause verb-after-linker verb-after-opener verb-after-object
  Vb: second-verb-follows
  O=i,you,he,she,it,we,you-plural,they: pronoun-early
  O: object-after-receiver object-before-receiver object-after-verb
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  E: experiencer-first experiencer-before-verb
  T=always,often,sometimes,never,ever,already,still,yet,usually,generally,rarely,seldom: time-first frequency-after-verb
  T=for-duration,twice,time-occasion: duration-after-verb
  T: time-first time-after-verb time-before-verb time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first detail-after-description manner-after-verb manner-after-object detail-before-description manner-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-verb linker-after-subject
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=frankly,unfortunately,perhaps,probably,of-course,admittedly,on-reflection,with-all-due-respect,judging-by,opinion: comment-first
  X: adverb-after-verb adverb-before-verb
