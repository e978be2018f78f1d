name: Shqip
tag: sq-AL
direction: ltr
spacing: words
capitals: standard
alphabet: a-v x-z çë
quotes: “ ”
readings: none
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb subject-after-verb subject-before-complement subject-after-complement
  V: verb-first-in-command verb-after-question-word verb-after-subject verb-after-experiencer verb-after-linker verb-first-no-subject verb-after-opener verb-before-object verb-before-clause
  V=GERUND: infinitive-first
  Vb: second-verb-follows
  O=i,you,he,she,it,we,you-plural,they: pronoun-before-verb
  O=DEFINITE,ACCUSATIVE: topic-first
  O: object-after-receiver object-after-verb object-after-subject
  R=i,you,he,she,we,you-plural,they: pronoun-before-verb
  R: receiver-before-verb receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  E=by: doer-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=often,always,never,ever,sometimes,usually,seldom,rarely,still,yet,already,constantly,generally,normally: frequency-after-verb time-first time-before-verb
  T=for-duration,twice: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first detail-after-description manner-after-verb manner-before-verb detail-before-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-after-verb
  L=thus: correlative-opens-main(ashtu)
  X=also: particle-before-focus(edhe)
  X=QUESTION: question-particle-first(a)
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=perhaps,probably,frankly,unfortunately,of-course,admittedly,with-all-due-respect,on-reflection,judging-by: comment-first
  X=wish: particle-first(ah_sikur)
  X: adverb-after-verb adverb-before-verb
