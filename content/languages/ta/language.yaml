name: தமிழ்
tag: ta-IN
direction: ltr
spacing: words
capitals: none
alphabet: Tamil
quotes: “ ”
readings: written
accepted-words: Anki MB
reviews: 2
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place question-word-before-verb
  S: subject-first thing-after-experiencer subject-after-topic subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  V=CONVERB: converb-before-main
  V=if,unless,as-long-as,when-link,while,although,even-if,because,as-soon-as,until,since,despite,no-matter,provided-that,so-that: clause-before-main
  V=INFINITIVE: main-verb-before-helper infinitive-last
  V: relative-before-noun verb-last verbs-together verb-after-object verb-after-subject verb-after-experiencer verb-before-object
  Vb=can,must,should,must-deduction,may: helper-after-verb
  Vb: verb-last verbs-together
  O: object-after-receiver object-before-verb object-after-subject object-before-receiver
  R: receiver-before-object receiver-before-verb receiver-after-object detail-before-description
  C: complement-before-verb complement-after-subject complement-first complement-after-verb thing-after-experiencer
  E=by: doer-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=always,often,sometimes,never,ever,already,still,yet,usually,rarely,seldom: frequency-before-verb
  T: time-first time-after-subject time-before-verb time-before-place
  P: place-first place-before-verb place-after-subject detail-before-description
  M=than: standard-before-adjective
  M: manner-before-verb detail-before-description manner-first
  L=that-clause,QUOTATIVE: quotative-after-quote($L)
  L: linker-between-clauses linker-opens-sentence linker-last linker-first linker-after-subject linker-before-verb
  X=not: negation-after-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,tom,leo,nina,sara,omar,mr-silva,ms-novak,dear: address-first address-last
  X=frankly,unfortunately,on-reflection,of-course,admittedly,with-all-due-respect: comment-first
  X: adverb-before-verb
