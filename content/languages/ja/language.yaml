name: 日本語
tag: ja-JP
direction: ltr
spacing: none
capitals: none
alphabet: Han Hiragana Katakana ー
quotes: 「 」
readings: kana
accepted-words: Anki AI MB
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place
  A=TOPIC: topic-first topic-before-comment
  S=TOPIC: topic-first topic-before-comment
  O=TOPIC: topic-first topic-before-comment
  P=TOPIC: topic-first
  S: subject-after-topic thing-after-experiencer subject-first subject-before-complement subject-before-verb
  E: experiencer-first experiencer-before-verb
  E=by: doer-before-verb
  V=CONVERB: converb-before-main
  V: relative-before-noun verb-last verbs-together verb-after-object
  Vb: second-verb-follows
  O: object-before-verb object-after-subject object-after-receiver
  R: receiver-before-object receiver-before-verb
  C: complement-before-verb relative-before-noun complement-after-subject complement-after-object clause-before-main complement-first
  T=always,often,sometimes,usually,never,ever,already,still,yet,rarely,seldom: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject detail-before-description
  M=than: standard-before-adjective
  M=because-of,owing-to,despite,in-view-of,judging-by: manner-first manner-before-verb
  M: detail-before-description manner-before-verb manner-first
  L=QUOTATIVE: quotative-after-quote($L)
  L: linker-last linker-opens-sentence linker-after-verb linker-first linker-after-subject linker-before-verb
  X=FAMILIAR: question-particle-last(の)
  X=QUESTION: question-particle-last(か)
  X=EMPHASIS: particle-last(よ)
  X=SOFTENER: particle-last(ね)
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,ms-novak,mr-silva: address-first address-last
  X=of-course,admittedly,frankly,unfortunately,with-all-due-respect,on-reflection,incidentally: comment-first
  X: adverb-before-verb
