name: Afrikaans
tag: af-ZA
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áäéèêëíîïóôöúûüý
quotes: “ ”
readings: none
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  S: subject-after-verb-in-question subject-first subject-after-verb-second subject-before-verb subject-after-verb subject-before-complement
  V=INFINITIVE: infinitive-last
  V: verb-last-after($L) verb-last-in-subclause verb-first-in-command verb-first-in-question verb-first-no-subject verb-after-question-word verb-first-after-clause verb-second verbs-together verb-after-subject verb-before-object verb-after-linker
  Vb: second-verb-last verbs-together second-verb-follows
  O=i,you,he,she,it,we,they,you-plural,self,each-other,REFLEXIVE: pronoun-early
  O: object-after-receiver object-between-verbs object-after-verb object-before-verb object-after-subject object-before-receiver
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-before-verb complement-after-subject
  T=often,always,sometimes,usually,seldom,rarely,never,ever,already,still,yet,normally: frequency-after-verb frequency-before-verb
  T: time-first time-before-place detail-between-verbs time-after-verb time-before-verb
  P: place-first detail-between-verbs place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first detail-after-description detail-between-verbs manner-after-verb manner-before-verb
  E=by: doer-after-verb doer-before-verb
  E: experiencer-after-verb experiencer-first experiencer-before-verb
  L=and,but,or,because,but-rather: linker-between-clauses
  L=so,otherwise,then,nevertheless: linker-takes-first-place($L)
  L: linker-after-verb linker-first
  X=PLACEHOLDER: placeholder-subject($X)
  X=NEGATIVE: negation-last
  X=not: negation-before-verb-in-subclause negation-after-verb negation-before-denied
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=perhaps,probably,unfortunately,of-course,frankly,admittedly,on-reflection,with-all-due-respect: comment-first
  X: adverb-after-verb adverb-before-verb
