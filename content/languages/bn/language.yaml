name: বাংলা
tag: bn-BD
direction: ltr
spacing: words
capitals: none
alphabet: Bengali
quotes: “ ”
readings: written
accepted-words: Anki
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-in-place question-word-before-verb
  X=QUESTION: particle-second(কি) question-particle-last(কি) question-particle-after-focus(কি)
  X=not: negation-after-verb negation-last negation-before-verb-in-subclause
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations,wish,listen: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom,dear: address-first address-last
  X=frankly,unfortunately,admittedly,on-reflection,with-all-due-respect,perhaps,probably,must-deduction,of-course,seem,regret: comment-first
  L=then,CONTRAST,LINKER: correlative-opens-main($L)
  Vb=can,may,may-allowed,must,should,want,let,PASSIVE,AUXILIARY: helper-after-verb
  V=say,tell,think,know,ask,announce,believe,seem,realize,admit,warn,concede,suspect,insist,explain,remember,wonder,check,expect,estimate,stipulate,prove,conclude: verb-before-clause
  M=than: standard-before-adjective
  S: subject-first thing-after-experiencer subject-after-topic subject-before-complement subject-before-verb subject-after-complement subject-after-verb
  V: verb-last verbs-together verb-after-object verb-after-subject verb-after-experiencer verb-before-object verb-first-no-subject verb-after-opener
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-before-verb thing-after-experiencer object-after-verb object-after-subject
  R: receiver-before-object receiver-before-verb receiver-after-object receiver-after-verb
  C: complement-after-object complement-before-verb complement-after-subject complement-after-verb thing-after-experiencer complement-first
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first time-after-subject time-before-place time-before-verb time-after-verb
  P: place-first place-before-verb place-after-verb place-after-subject
  M: manner-before-verb detail-before-description manner-first manner-after-verb detail-after-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-last linker-after-subject linker-before-verb linker-after-verb
  X: adverb-before-verb adverb-after-verb
