name: Dansk
tag: da-DK
direction: ltr
spacing: words
capitals: standard
alphabet: a-z æøåé
quotes: » «
readings: none
dictionary: da
accepted-words: Novak Anki Premium instrumentalis konditionalis jussiv gerundium påhængt
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  X=PLACEHOLDER: placeholder-subject(der)
  S=PLACEHOLDER: subject-after-verb-in-question subject-after-verb-second placeholder-subject($S)
  S: subject-after-verb-in-question subject-after-verb-second subject-first subject-before-verb subject-after-verb subject-before-complement
  V=INFINITIVE: infinitive-first
  V: verb-first-in-command verb-after-question-word verb-first-after-clause verb-first-in-question verb-first-no-subject verb-second verb-after-subject verb-after-linker verb-before-object verb-after-opener
  Vb: second-verb-follows
  O=DEFINITE,this,that,it,he,she,they,you,my,your,his,her,our,their,latter: emphasis-first
  O: object-after-receiver object-before-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=never: negation-before-verb-in-subclause
  T=always,often,never,ever,sometimes,seldom,rarely,usually,normally,already,still,yet,just,soon,finally: time-first frequency-after-verb frequency-before-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-before-time place-after-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first detail-between-verbs detail-after-description manner-after-object manner-after-verb manner-before-verb detail-before-description
  E=by: doer-after-verb
  E: experiencer-after-verb experiencer-first
  L=otherwise: linker-takes-first-place(ellers)
  L=then: linker-takes-first-place(så)
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-verb
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=please: courtesy-last
  X=not: negation-before-verb-in-subclause negation-after-verb negation-before-denied negation-first
  X=perhaps,probably,unfortunately,of-course,admittedly,frankly,on-reflection,with-all-due-respect: comment-first
  X: adverb-after-verb adverb-before-verb
