name: Tiếng Việt
tag: vi-VN
direction: ltr
spacing: words
capitals: standard
alphabet: a-z đ àáảãạăằắẳẵặâầấẩẫậ èéẻẽẹêềếểễệ ìíỉĩị òóỏõọôồốổỗộơờớởỡợ ùúủũụưừứửữự ỳýỷỹỵ
quotes: “ ”
readings: none
dictionary: vi
accepted-words: Mia Novak Nina Sara Leo Silva Omar Tom Cairo Canada Paris Tokyo Anki Premium MB taxi salad pizza sofa jazz yoga logo tulip cello piano marathon violet supin micrô dụi sạc nòng
reviews: 1
order:
  any=what,where,where-to,where-from,which,who,whose,how-many,how-much,how-long: question-word-in-place
  any=when,why,how: question-word-first question-word-in-place
  L=RELATIVE,where-link,whose-link: relative-after-noun
  S: subject-after-topic subject-first subject-before-verb subject-before-complement subject-after-verb
  V=exist: verb-before-new-subject
  V: verb-after-subject relative-after-noun verb-first-in-command verb-after-linker verb-first-no-subject verb-before-object verb-before-clause verb-after-opener
  Vb=RESULTATIVE,DIRECTIONAL: result-after-verb
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb object-before-receiver object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject relative-after-noun complement-first
  T=always,often,usually,sometimes,never,rarely,seldom,normally,generally,ever: frequency-before-verb
  T=for-duration,time-occasion,once,twice: duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb detail-after-description
  P: place-first place-after-verb place-after-subject place-before-verb
  M=quietly,silently,bravely,secretly,calmly,nervously,reluctantly,proudly,generously,patiently,suddenly,instinctively,wistfully,surreptitiously: manner-before-verb
  M=than,as: standard-after-adjective
  M: manner-first detail-after-description manner-after-object manner-after-verb manner-before-verb detail-before-description
  E: experiencer-after-verb experiencer-before-verb
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-after-verb
  Xb=QUESTION: question-particle-last($Xb)
  X=QUESTION: question-particle-last($X)
  X=POLITE: courtesy-last
  X=please: courtesy-before-verb courtesy-last
  Xb=SOFTENER,PARTICLE,EMPHASIS: particle-last($Xb)
  X=SOFTENER,PARTICLE,EMPHASIS,IMPERATIVE: particle-last($X)
  X=already,CHANGE_OF_STATE: marker-after-verb(rồi)
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=probably,perhaps,may,must-deduction,seem,of-course,frankly,admittedly,unfortunately,should,on-reflection,turn-out: comment-first
  X: adverb-before-verb
