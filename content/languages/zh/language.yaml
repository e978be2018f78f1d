name: 简体中文
tag: zh-CN
direction: ltr
spacing: none
capitals: none
alphabet: Han
quotes: “ ”
readings: written
accepted-words: Anki MB
reviews: 1
order:
  L=NOMINALIZER: linker-last
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place
  L=RELATIVE: relative-before-noun
  L=when-link,while,before,after: linker-last
  L=then: correlative-opens-main($L)
  O=OBJECT: object-before-verb-with(把)
  O=this,that,my,your: topic-first
  E=by,PASSIVE: doer-before-verb
  M=in-view-of,with-regard-to,owing-to,in-accordance-with,in-terms-of,judging-by: manner-first
  M=than,as: standard-before-adjective
  V=can,must,should,may-allowed,FUTURE: helper-before-verb
  T=often,always,sometimes,never,usually,rarely,seldom,already,still,yet,just,once-formerly,generally,normally: frequency-before-verb
  T=minute,hour,day,night,week,month,year,decade,once,twice,time-occasion,for-duration,long-time: duration-after-verb
  X=not,never: negation-before-verb negation-before-denied
  X=please: courtesy-before-verb
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,leo,tom,nina,sara,omar,mr-silva,ms-novak: address-first address-last
  X=QUESTION: question-particle-last(吗)
  X=CHANGE_OF_STATE,PERFECTIVE: particle-last(了)
  S: subject-after-topic subject-first subject-before-verb subject-before-complement subject-after-verb
  V: verb-first-in-command verb-after-subject verb-before-object verb-before-clause verb-first-no-subject verb-after-opener verb-last
  Vb: second-verb-follows
  O: object-after-verb
  R: receiver-before-verb receiver-before-object receiver-after-object receiver-after-verb detail-before-description
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T: time-first time-after-subject time-before-verb
  P: place-first place-before-verb place-after-verb place-after-subject
  M: manner-before-verb manner-first detail-before-description detail-after-description manner-after-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  L: linker-between-clauses linker-first linker-after-subject linker-before-verb linker-last linker-after-verb
  X: adverb-before-verb
