name: ไทย
tag: th-TH
direction: ltr
spacing: none
capitals: none
alphabet: Thai
quotes: “ ”
readings: written
accepted-words: Anki MB AI
reviews: 1
order:
  M=why: question-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place
  L=RELATIVE: relative-after-noun
  L=that-clause: content-after-verb
  L=then,so: linker-after-subject
  E=by,PASSIVE: doer-before-verb
  M=than,as: standard-after-adjective
  Vb=can,may-allowed,POTENTIAL: helper-after-verb
  Vc=can,may-allowed,POTENTIAL: helper-after-verb
  Vb=RESULTATIVE,DIRECTIONAL: result-after-verb
  Vc=RESULTATIVE,DIRECTIONAL: result-after-verb
  T=still,yet,just,ever,never,usually,often,rarely,seldom: frequency-before-verb
  T=once,twice,for-duration,long-time,minute,hour,often,always: duration-after-verb
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,leo,tom,nina,sara,omar,mr-silva,ms-novak: address-first address-last
  Xc=QUESTION: question-particle-last($Xc)
  Xb=QUESTION: question-particle-last($Xb)
  X=QUESTION: question-particle-last($X)
  X=please: courtesy-before-verb courtesy-last
  X=POLITE: courtesy-last
  Xc=already,CHANGE_OF_STATE,PROGRESSIVE,DURATIVE,PERFECT: marker-after-verb($Xc)
  Xb=already,CHANGE_OF_STATE,PROGRESSIVE,DURATIVE,PERFECT: marker-after-verb($Xb)
  X=already,CHANGE_OF_STATE,PROGRESSIVE,DURATIVE,PERFECT: marker-after-verb($X)
  X=unfortunately,frankly,admittedly,incidentally,of-course,perhaps,on-reflection,seem: comment-first
  Xc=SOFTENER,EMPHASIS,also,PARTICLE: particle-last($Xc)
  Xb=SOFTENER,EMPHASIS,also,PARTICLE: particle-last($Xb)
  X=SOFTENER,EMPHASIS,also,PARTICLE: particle-last($X)
  X=not: negation-before-verb negation-before-denied negation-first
  S: subject-after-topic subject-first subject-before-verb subject-before-complement subject-after-verb
  V: verb-first-in-command verb-after-subject verb-before-object verb-before-clause verb-first-no-subject verb-after-opener verb-after-linker
  Vb: second-verb-follows
  O: object-before-receiver object-after-verb
  R: receiver-after-object receiver-after-verb detail-after-description
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T: time-first time-after-verb time-after-subject time-before-verb detail-after-description
  P: place-first place-after-verb place-after-subject place-before-verb
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb detail-before-description
  E: experiencer-first experiencer-after-verb experiencer-before-verb
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-after-verb
  Lb: linker-after-subject linker-before-verb linker-first linker-after-verb
  X: adverb-before-verb
