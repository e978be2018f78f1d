name: Ελληνικά
tag: el-GR
direction: ltr
spacing: words
capitals: standard
alphabet: α-ω άέήίόύώϊϋΐΰ
quotes: « »
readings: automatic
dictionary: el
accepted-words: Anki Premium MB cloud Λέο Νίνας παραγγέλνουμε εισιτήριά πεντανόστιμος πεντανόστιμη προσλάβαμε λαχανόσουπά συγκάτοικός λάπτοπ ντοματόσουπα αίτησή επ μυθιστορήματός ήρωάς προτέρημά προγνώσεών ζαχαρόνερο λυσσομανάω επιμελήτριά τερματοφύλακά υποκείμενό ιστότοπο χιμάω ξεπακετάρω στούντιό
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb thing-after-experiencer subject-after-verb subject-before-complement subject-after-complement
  V=CONVERB: infinitive-first
  V=exist: verb-before-new-subject
  V: verb-first-in-command verb-after-question-word verb-after-experiencer verb-after-subject verb-after-negation verb-after-linker verb-first-no-subject verb-before-object verb-before-clause verb-after-object verb-after-opener verb-first
  Vb: second-verb-follows verbs-together
  O=i,you,you-plural,he,she,it,we,they: pronoun-before-verb
  O: object-after-verb object-before-verb object-after-subject
  R=GENITIVE: pronoun-before-verb
  R: receiver-after-object receiver-after-verb receiver-before-verb
  E=GENITIVE: pronoun-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-after-verb complement-after-subject complement-after-object complement-first complement-before-verb
  T=always,never,ever,often,already,still,yet,usually: frequency-after-verb
  T=for-duration,twice: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first detail-after-description manner-after-verb manner-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-after-verb linker-before-verb
  X=not: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=frankly,unfortunately,of-course,on-reflection,perhaps,probably,admittedly,with-all-due-respect: comment-first
  X: adverb-before-verb adverb-after-verb
