name: Italiano
tag: it-IT
direction: ltr
spacing: words
capitals: standard
alphabet: a-z àèéìòù
quotes: « »
readings: none
dictionary: it
accepted-words: Novak Anki Tom Silva bestseller dépendance app l'app dall'app dell'app offline store MB cloud source
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb subject-before-complement thing-after-experiencer subject-after-complement subject-after-verb
  V=exist: verb-before-new-subject
  V=INFINITIVE,GERUND,PARTICIPLE: infinitive-first
  V: verb-after-negation verb-first-in-command verb-after-question-word verb-after-subject verb-after-experiencer verb-first-no-subject verb-before-object verb-after-object verb-before-clause verb-after-linker verb-after-opener
  Vb: second-verb-follows
  O=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  O: object-after-receiver object-after-verb object-before-receiver object-after-subject
  R=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  R: receiver-after-object receiver-before-object receiver-after-verb receiver-before-verb
  E=i,you,he,she,we,you-plural,they: pronoun-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-after-verb complement-after-object complement-after-subject complement-first
  T=always,often,never,ever,already,still,yet,just,rarely,seldom: frequency-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first detail-after-description manner-after-verb manner-before-verb manner-after-object detail-before-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-after-verb
  X=not: negation-before-verb negation-before-denied negation-first
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=probably,perhaps,frankly,unfortunately,of-course,admittedly,on-reflection,with-all-due-respect,judging-by: comment-first adverb-after-verb adverb-before-verb
  X=also,even,only,really,simply,exactly,necessarily,hardly-ironic,anyway,nevertheless,incidentally,barely,still: adverb-after-verb adverb-before-verb
