name: Português
tag: pt-BR
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áàâãçéêíóôõú
quotes: “ ”
readings: none
dictionary: pt
accepted-words: Leo Novak Sra Anki Premium filantropa
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first question-word-in-place
  any=RELATIVE,where-link,whose-link: relative-word-first
  S: subject-first subject-before-verb subject-after-verb subject-before-complement subject-after-complement
  V=IMPERATIVE: verb-after-negation verb-first-in-command
  V: verb-after-subject verb-after-negation verb-first-no-subject verb-after-question-word verb-before-object verb-after-linker verb-after-opener verb-before-clause verbs-together verb-after-object
  Vb: second-verb-follows
  O=OBJECT: pronoun-before-verb object-between-verbs pronoun-attached-after-verb
  R=OBJECT: pronoun-before-verb object-between-verbs pronoun-attached-after-verb
  O: object-after-verb object-after-subject object-before-receiver
  R: receiver-after-object receiver-before-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=already,still,yet,never,always,ever,rarely,seldom: frequency-before-verb
  T=for-duration,twice,time-occasion: duration-after-verb
  T: time-first time-after-verb time-before-verb time-after-subject
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first manner-before-verb manner-after-object detail-after-description manner-after-verb detail-before-description
  E=by: doer-after-verb
  E: experiencer-after-verb experiencer-before-verb
  L=that-clause,whether: content-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X=not: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first aside-after-phrase
  X=frankly,unfortunately,of-course,on-reflection,with-all-due-respect: comment-first aside-after-phrase
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X: adverb-before-verb adverb-after-verb
