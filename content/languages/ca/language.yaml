name: Català
tag: ca-ES
direction: ltr
spacing: words
capitals: standard
alphabet: a-z àçèéíïòóúü
quotes: « »
readings: none
dictionary: ca
accepted-words: Novak Anki d'ell d'ella
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,where-link,whose-link: relative-word-first
  O=i,you,he,she,it,we,you-plural,they: pronoun-before-verb pronoun-attached-after-verb
  R=i,you,he,she,it,we,you-plural,they: pronoun-before-verb pronoun-attached-after-verb
  E=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  V=INFINITIVE,GERUND: second-verb-follows infinitive-first
  V=i,you,he,she,it,we,you-plural,they: verb-after-question-word verb-first-in-command verb-after-subject verb-first-no-subject relative-after-noun verb-after-clitics
  T=always,never,often,sometimes,already,still,yet,ever,rarely,seldom: frequency-before-verb frequency-after-verb
  T=for-duration: duration-after-verb
  M=than: standard-after-adjective
  E=by: doer-after-verb
  X=not: negation-before-verb negation-before-denied negation-first
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,ms-novak,mr-silva: address-first address-last
  X=frankly,unfortunately,admittedly,of-course,perhaps,probably,on-reflection,with-all-due-respect,incidentally: comment-first
  S: subject-first subject-before-verb thing-after-experiencer subject-after-complement subject-after-verb subject-before-complement
  V: verb-after-question-word verb-first-in-command verb-after-experiencer verb-after-subject verb-first-no-subject relative-after-noun verb-before-object verb-after-linker verb-before-clause verb-after-opener verb-after-negation verb-first
  Vb: second-verb-follows verbs-together
  O: object-before-receiver object-after-verb object-before-verb object-after-subject
  R: receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-verb complement-after-subject complement-after-object complement-first complement-before-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M: manner-first detail-after-description manner-after-verb manner-before-verb manner-after-object detail-before-description
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X: adverb-before-verb adverb-after-verb
