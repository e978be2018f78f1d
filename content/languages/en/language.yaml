name: English
tag: en-US
direction: ltr
spacing: words
capitals: standard
alphabet: a-z é
quotes: “ ”
readings: none
dictionary: en
accepted-words: Novak Anki else's locative jussive
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE: relative-word-first
  S: subject-after-verb-in-question subject-first subject-before-verb subject-before-complement
  V: verb-first-in-question verb-first-in-command verb-after-subject verb-after-question-word verb-before-object verb-first-no-subject verb-after-linker
  V=exist: verb-first-in-question verb-before-new-subject
  X=PLACEHOLDER: placeholder-subject(there)
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject
  T: time-first time-after-verb
  P: place-first place-before-time place-after-verb
  M: manner-first manner-after-object detail-after-description manner-after-verb
  E: experiencer-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first
  X=not: negation-after-verb negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no: response-first
