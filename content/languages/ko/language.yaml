name: 한국어
tag: ko-KR
direction: ltr
spacing: words
capitals: none
alphabet: Hangul
quotes: ‘ ’
readings: automatic
accepted-words: Anki AI MB
reviews: 1
order:
  A=TOPIC,also,even,i,you,we,this,that: topic-first topic-before-comment
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place
  S: subject-after-topic thing-after-experiencer subject-first subject-before-verb subject-before-complement
  V=QUOTATIVE,that-clause,whether: content-before-verb
  V=CONVERB,and,but,but-rather,or,because,so,if,unless,as-long-as,although,even-if,no-matter,while,so-that,as-soon-as,no-sooner,just-as: converb-before-main
  V: relative-before-noun verb-last
  Vb: verbs-together
  O: object-after-receiver object-before-verb object-after-subject
  R: receiver-before-object receiver-before-verb receiver-after-object
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  T=always,often,sometimes,usually,seldom,rarely,never,ever,already,still,yet: frequency-before-verb
  T: time-first time-after-subject time-before-place time-before-verb
  P: place-first place-before-verb place-after-subject
  M=than: standard-before-adjective
  M=very,more,most,less,too,so-degree,all-the-more,somewhat,slightly,rather,really: adverb-before-verb
  M: manner-before-verb detail-before-description manner-first
  E=by: doer-before-verb
  E: experiencer-first experiencer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-last linker-first linker-after-subject linker-before-verb
  X=not: negation-before-verb
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom,dear: address-first address-last
  X=please: courtesy-before-verb
  X=of-course,frankly,admittedly,unfortunately,probably,perhaps,incidentally,on-reflection,with-all-due-respect: comment-first
  X: adverb-before-verb
