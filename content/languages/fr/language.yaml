name: Français
tag: fr-FR
direction: ltr
spacing: words
capitals: standard
alphabet: a-z àâæçéèêëîïôœùûüÿ
quotes: « »
spaced-marks: "? ! : ; « »"
readings: none
dictionary: fr
accepted-words: Mia Novak Silva Anki jussif
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first question-word-in-place
  S=PLACEHOLDER: placeholder-subject(il)
  S: subject-after-verb-in-question subject-after-verb subject-first subject-before-verb subject-before-complement
  V=exist: verb-first-in-question verb-before-object
  V=INFINITIVE,PARTICIPLE,GERUND: infinitive-first
  V: verb-first-in-question verb-first-in-command verb-after-subject verb-after-question-word verb-before-object verb-after-linker verb-first-no-subject verb-after-opener
  Vb: second-verb-follows
  O=i,you,you-plural,he,she,it,we,they,self,each-other: pronoun-before-verb word-before-word($O,$Vb)
  O=nothing: negation-after-verb
  O: object-before-receiver object-after-verb object-after-subject
  R=i,you,you-plural,he,she,we,they: pronoun-before-verb word-before-word($R,$Vb)
  R: receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=never: negation-after-verb negation-first
  T=often,always,sometimes,rarely,seldom,usually,generally,already,still,yet,ever,finally,soon: frequency-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first detail-between-verbs detail-after-description manner-after-verb detail-before-description manner-before-verb
  E=by: doer-after-verb
  E: experiencer-after-verb experiencer-first experiencer-before-verb
  L=and,but,or,so,otherwise: linker-after-verb linker-between-clauses linker-opens-sentence linker-first
  L: linker-after-verb linker-after-subject linker-between-clauses linker-first
  X=QUESTION: question-particle-first(est-ce_que)
  X=NEGATIVE: negation-before-verb negation-before-denied
  X=not: negation-after-verb negation-before-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=frankly,admittedly,of-course,unfortunately,on-reflection,with-all-due-respect,judging-by: comment-first
  X: adverb-after-verb adverb-before-verb
