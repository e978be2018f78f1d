name: Polski
tag: pl-PL
direction: ltr
spacing: words
capitals: standard
alphabet: a-z ąćęłńóśźż
quotes: „ ”
readings: none
dictionary: pl
accepted-words: Mia Mii Mią Mię Mio Novak Anki celebryta celebrytą przeciwskuteczny przeciwskuteczna nieświadka perfektu
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  X=QUESTION: question-particle-first(czy)
  X=REFLEXIVE: clitic-second clitic-cluster pronoun-before-verb pronoun-attached-after-verb
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=frankly,unfortunately,perhaps,of-course,admittedly,probably,with-all-due-respect,on-reflection,judging-by: comment-first
  T=often,always,never,sometimes,usually,rarely,seldom,already,still,yet,ever,normally,generally: frequency-before-verb
  O=i,you,he,she,it,we,they,you-plural: pronoun-before-verb pronoun-early
  R=i,you,he,she,it,we,they,you-plural: pronoun-before-verb pronoun-early
  V=exist,like: verb-before-new-subject
  V=CONVERB,INFINITIVE: infinitive-first
  M=than: standard-after-adjective
  S: subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement thing-after-experiencer
  V: verb-first-in-command verb-after-subject verb-after-question-word verb-first-no-subject verb-first-in-question verb-after-experiencer verb-before-object verb-before-clause verb-after-opener verb-after-object verb-after-linker
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-before-receiver object-after-verb object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first complement-before-verb
  T: time-first time-after-subject time-before-verb time-after-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M: manner-first detail-after-description manner-before-verb detail-before-description manner-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-after-verb
  X: adverb-before-verb adverb-after-verb
