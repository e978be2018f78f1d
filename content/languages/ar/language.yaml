name: العربية
tag: ar-SA
direction: rtl
spacing: words
capitals: none
alphabet: Arabic
quotes: « »
readings: written
accepted-words: Anki
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE: relative-word-first
  X=QUESTION: question-particle-first($X)
  X=please: courtesy-last courtesy-before-verb
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first courtesy-last
  X=VOCATIVE: address-first address-last
  X=not: negation-first negation-before-verb negation-before-denied
  X=EMPHASIS: particle-first($X)
  X=perhaps,probably,unfortunately,frankly,of-course,admittedly,incidentally,may: comment-first
  T=always,sometimes,usually,often,yet,never,ever: frequency-after-verb
  T=for-duration,twice,once,long-time: duration-after-verb
  M=than: standard-after-adjective
  S: thing-after-experiencer subject-after-verb subject-after-topic subject-before-verb subject-before-complement subject-after-complement subject-first
  V: verb-first-in-command verb-after-question-word verb-after-subject verb-after-linker verb-first verb-after-experiencer verb-after-opener verb-before-object verb-before-clause verb-after-object
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb thing-after-experiencer detail-after-description object-after-subject object-before-verb
  R: receiver-before-object receiver-after-object receiver-after-verb detail-after-description receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T: time-first time-after-verb time-after-subject time-before-verb detail-after-description
  P: place-first place-after-verb place-after-subject detail-after-description place-before-verb
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb detail-before-description
  E: experiencer-first experiencer-after-verb experiencer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-before-verb linker-after-subject linker-after-verb
  X: adverb-after-verb adverb-before-verb detail-after-description
