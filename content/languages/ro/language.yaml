name: Română
tag: ro-RO
direction: ltr
spacing: words
capitals: standard
alphabet: a-z ăâîșț
quotes: „ ”
readings: none
dictionary: ro
accepted-words: Novak Anki hostel predecesoarea jusiv Învaț-o subînțeleg cloud geacă
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb thing-after-experiencer subject-after-verb subject-before-complement subject-after-complement
  V=GERUND: infinitive-first
  V=SUBJUNCTIVE: second-verb-follows verb-after-question-word verb-after-subject content-after-verb verb-first-no-subject
  V=exist: verb-before-new-subject
  V: verb-after-negation verb-first-in-command verb-after-question-word verb-after-experiencer verb-after-subject verb-first-no-subject verb-before-object verb-before-clause verb-after-object verb-after-linker verb-after-opener
  Vb: second-verb-follows
  # Only short pronouns carry the label ACCUSATIVE.
  O=ACCUSATIVE: pronoun-before-verb pronoun-attached-after-verb
  O=DEFINITE,this,that: object-after-verb topic-first
  O: object-after-verb object-after-subject
  R=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  R: receiver-after-object receiver-after-verb receiver-before-verb
  E=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  E=by: doer-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  A=DEFINITE,with-regard-to,in-terms-of,about: topic-first topic-before-comment
  C: complement-after-verb complement-first complement-after-subject complement-after-object complement-before-verb
  T=often,always,already,ever,never,rarely,seldom,sometimes: frequency-after-verb
  T=just,still,yet: frequency-after-verb marker-before-verb($T)
  T=for-duration,long-time: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first manner-after-verb manner-before-verb detail-after-description detail-before-description
  L=and,but,or,so,but-rather,whereas,otherwise: linker-between-clauses
  L: linker-first linker-after-verb linker-after-subject linker-before-verb
  X=not: negation-before-verb negation-before-denied negation-last
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=perhaps,probably,unfortunately,frankly,of-course,admittedly,incidentally: comment-first
  X: adverb-after-verb adverb-before-verb
