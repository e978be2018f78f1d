name: Azərbaycanca
tag: az-AZ
direction: ltr
spacing: words
capitals: turkish
alphabet: a-v x-z çəğıöşü
quotes: « »
readings: none
reviews: 2
order:
  any=who,what,which,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-before-verb question-word-in-place
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V=COPULA: negation-after-denied
  V=CONVERB: converb-before-main
  V=INFINITIVE: infinitive-last
  V=PARTICIPLE: relative-before-noun content-before-verb
  V: verb-before-clause verb-last verb-after-object verb-after-subject verb-first-in-command verb-first-no-subject verb-before-object verb-after-opener
  Vb: verbs-together second-verb-follows
  O: object-after-receiver object-before-verb thing-after-experiencer object-after-subject object-after-verb
  R: receiver-before-object receiver-before-verb detail-before-description receiver-after-object receiver-after-verb
  C: complement-after-object complement-before-verb complement-after-subject complement-first complement-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=always,often,sometimes,usually,never,rarely,seldom,already,still,yet,ever: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb time-after-verb
  P=here,there: place-before-verb
  P: place-first place-before-verb place-after-subject detail-before-description place-after-verb
  M=than: standard-before-adjective
  M: detail-before-description manner-before-verb manner-first manner-after-verb detail-after-description
  L=whereas: linker-after-subject linker-before-verb
  L=after,before,until,since,as-soon-as,despite,instead-of,because-of,for,like-similar: linker-last
  L: linker-between-clauses linker-opens-sentence linker-first linker-last linker-after-subject linker-before-verb linker-after-verb
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,unfortunately,of-course,frankly,admittedly,incidentally,must-deduction,seem,wish,quite-possibly,may,think: comment-first
  X=not: negation-after-denied
  X: adverb-before-verb adverb-after-verb
