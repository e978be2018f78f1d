name: Slovenščina
tag: sl-SI
direction: ltr
spacing: words
capitals: standard
alphabet: a-p r-v z čšž
quotes: » «
readings: none
dictionary: sl
accepted-words: >-
  Anki Premium Ja ja hostel razpakirati razpakirala rojstnodneven rojstnodnevne rojstnodnevno intervjuvati intervjuval
  kontraproduktiven kontraproduktivna partitiv perfekt perfektom konjunktiv konjunktivom jusiv supin gerundij Ogovor
  rekanja Poročani poštev Tapnite Ponastavi ponastaviti odprtokodna
reviews: 1
# V is the verb that carries the meaning. The auxiliary (sem, bom, bi, nisem) is Vb, wherever it stands.
# Negated forms, imeti and the participle bil are stressed, so their entries come before those of the clitics.
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  X=QUESTION: question-particle-first(ali)
  X=REFLEXIVE: clitic-second clitic-cluster
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first courtesy-last
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=not: negation-before-denied negation-before-verb negation-first
  X=perhaps,probably,of-course,unfortunately,frankly,admittedly,on-reflection,with-all-due-respect: comment-first
  L=CONTRAST: particle-second(pa) clitic-cluster
  Vb=not: negation-before-verb helper-after-verb
  Vb=PAST,FUTURE,CONDITIONAL: clitic-second clitic-cluster verb-first-in-question
  Vb=be: second-verb-follows verbs-together
  Vc=be: second-verb-follows verbs-together
  V=IMPERATIVE: verb-first-in-command
  V=not,have,PAST,PARTICIPLE: verb-after-subject verb-before-object verbs-together verb-after-linker verb-after-opener verb-first-no-subject verb-after-object
  V=be: clitic-second verb-first-in-question clitic-cluster
  O=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster
  R=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster
  E=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster
  T=often,always,never,sometimes,usually,normally,rarely,seldom,already,still,yet,ever: frequency-before-verb frequency-after-verb
  M=than: standard-after-adjective
  S: subject-first subject-before-verb subject-before-complement subject-after-verb-in-question thing-after-experiencer subject-after-complement subject-after-verb
  V: verb-after-subject verb-after-question-word verb-after-experiencer verb-before-object verb-after-linker verb-after-opener verb-first-no-subject verb-first-in-question verbs-together verb-after-object verb-before-clause
  Vb: second-verb-follows verb-first-no-subject verbs-together
  O: object-after-receiver object-after-verb object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-first complement-after-verb complement-before-verb complement-after-subject
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first time-before-verb time-before-place time-after-verb time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject
  M: manner-first manner-before-verb detail-after-description detail-before-description manner-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-before-verb
  X: adverb-before-verb adverb-after-verb
