name: Magyar
tag: hu-HU
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áéíóöőúüű
quotes: „ ”
readings: none
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  V=PART: verb-partner-position
  V=must,should,can,FUTURE,want,begin: verb-after-negation verb-after-question-word helper-before-verb verbs-together
  V=think,believe,seem,recommend,suggest,plan-verb: verb-after-negation verb-after-question-word verb-before-clause
  S=DEFINITE,POSSESSIVE,i,you,he,she,we,they,this,that,mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: topic-first topic-before-comment
  S: subject-before-verb subject-before-complement subject-after-verb subject-after-complement subject-first
  V: verb-after-negation verb-after-question-word verb-first-in-command verb-first-no-subject verb-after-subject verb-after-experiencer verb-after-object verb-after-linker verb-after-opener verb-before-clause verb-before-object
  Vb: second-verb-follows verbs-together
  O=DEFINITE,this,that: topic-first
  O: object-after-verb object-before-verb object-after-subject
  R: receiver-after-verb receiver-before-verb
  C: complement-before-verb complement-after-verb complement-after-subject complement-first
  A=DEFINITE,this,that: topic-first topic-before-comment
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=always,often,sometimes,never,usually,already,still,yet: frequency-before-verb
  T: time-first time-before-verb time-after-verb time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject
  M=all-the-more: detail-before-description manner-before-verb
  M=than: standard-after-adjective standard-before-adjective
  M=despite,because-of,owing-to,in-view-of,in-accordance-with,in-terms-of,judging-by,without,instead-of: manner-first
  M: manner-before-verb manner-after-verb manner-first detail-before-description detail-after-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb
  X=not: negation-before-denied negation-before-verb negation-first
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,unfortunately,frankly,of-course,admittedly,must-deduction,on-reflection: comment-first
  X: adverb-before-verb adverb-after-verb
