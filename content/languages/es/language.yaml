name: Español
tag: es-419
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áéíóúüñ
quotes: « »
readings: none
dictionary: es
accepted-words: Mia Novak Anki Omar Tom Nina Cairo Tokio Premium MB champiñón champiñones ferri gatito gatitos pícnic yoga panqueque panqueques motoneta declinarla yusivo Apréndela Reintentar cancélala repasos Actualízala histéricamente
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb thing-after-experiencer subject-after-verb-in-question subject-after-verb subject-before-complement subject-after-complement
  V=INFINITIVE,GERUND: infinitive-first
  V: verb-first-in-command verb-after-question-word verb-after-experiencer verb-after-subject verb-after-negation verb-first-no-subject verb-first-in-question verb-before-object verb-before-clause verb-after-object verb-after-linker verb-after-opener
  Vb: second-verb-follows
  O=i,you,you-plural,he,she,it,we,they: pronoun-before-verb pronoun-attached-after-verb
  O: object-after-verb object-after-subject object-before-verb
  R=i,you,you-plural,he,she,it,we,they: pronoun-before-verb pronoun-attached-after-verb
  R: receiver-after-object receiver-after-verb receiver-before-verb
  E=i,you,you-plural,he,she,it,we,they: pronoun-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-after-verb complement-after-subject complement-after-object complement-first
  T=always,never,already,still,yet,rarely,seldom: frequency-before-verb frequency-after-verb
  T=for-duration,twice,time-occasion: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M: manner-first detail-after-description manner-after-verb manner-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-after-verb
  X=not: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=frankly,unfortunately,of-course,on-reflection,perhaps,probably,with-all-due-respect: comment-first
  X: adverb-before-verb adverb-after-verb
