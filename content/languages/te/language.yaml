name: తెలుగు
tag: te-IN
direction: ltr
spacing: words
capitals: none
alphabet: Telugu
quotes: “ ”
readings: written
accepted-words: Anki MB
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place question-word-before-verb
  S: thing-after-experiencer subject-after-topic subject-first subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V=CONVERB,CONDITIONAL,if,unless,when-link,while,without,although,even-if,as-soon-as,as-if,so-that: converb-before-main
  V: relative-before-noun content-before-verb verb-last verbs-together verb-after-object verb-after-subject verb-after-experiencer verb-first-no-subject
  Vb=AUXILIARY,must,must-deduction,may,want,plan-verb,start,begin,continue,stop-doing,seem,tend,try,obliged: helper-after-verb
  Vb: relative-before-noun content-before-verb verb-last verbs-together
  O: thing-after-experiencer object-after-receiver object-before-verb detail-before-description object-after-subject
  R: receiver-before-object receiver-after-object receiver-before-verb detail-before-description
  C: complement-after-object complement-before-verb complement-after-subject thing-after-experiencer complement-first
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom,generally,normally: frequency-before-verb
  T: time-after-subject time-first time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject detail-before-description
  M=than: standard-before-adjective
  M: detail-before-description manner-before-verb manner-first
  E=by,CAUSATIVE: doer-before-verb
  E: experiencer-first experiencer-before-verb
  L=that-clause,QUOTATIVE: quotative-after-quote($L)
  L=whereas: particle-after-focus($L) linker-after-subject
  L: linker-between-clauses linker-opens-sentence linker-last linker-first linker-after-verb linker-after-subject linker-before-verb
  X=not: negation-after-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak,dear: address-first address-last
  X=probably,perhaps,of-course,frankly,unfortunately,on-reflection,with-all-due-respect,incidentally: comment-first
  X: adverb-before-verb
