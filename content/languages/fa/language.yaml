name: فارسی
tag: fa-IR
direction: rtl
spacing: words
capitals: none
alphabet: Arabic
quotes: « »
readings: written
accepted-words: Anki
reviews: 1
order:
  any=why: question-word-first question-word-in-place
  any=who,what,which,whose,where,where-to,where-from,when,how,how-many,how-much,how-long: question-word-in-place
  R=from: receiver-before-verb
  O=what: question-word-before-verb
  P=where: question-word-before-verb
  L=RELATIVE,whose-link,where-link: relative-after-noun
  L=that-clause: content-after-verb
  V=can,must,should,may,may-allowed,must-deduction,PROGRESSIVE: helper-before-verb verb-before-clause
  V=think,know,say,tell,tell-instruct,ask,ask-request,want,plan-verb,prefer,seem,let,promise,recommend,suggest,insist,demand,realize,prove,announce,admit,confess,CAUSATIVE: verb-before-clause
  T=always,often,sometimes,usually,never,ever,still,yet,already,rarely,seldom,normally,generally: frequency-before-verb
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom,dear: address-first address-last
  X=please: courtesy-before-verb courtesy-last
  X=QUESTION: question-particle-first($X)
  X=also: particle-after-focus(هم)
  X=only,even: particle-before-focus($X)
  X=wish: particle-first(کاش)
  X=perhaps,may,frankly,of-course,admittedly,unfortunately,with-all-due-respect,on-reflection,seem: comment-first
  S: subject-first subject-before-verb subject-before-complement detail-between-verbs
  V: verb-last verb-after-subject verb-first-no-subject verb-after-object verb-after-opener
  Vb: verb-last second-verb-follows
  O: object-between-verbs object-before-verb object-after-subject object-before-receiver
  R: receiver-before-object receiver-after-object receiver-before-verb detail-between-verbs
  C: complement-before-verb complement-after-subject detail-between-verbs complement-after-object
  T: time-after-subject time-first time-before-verb detail-between-verbs
  P: place-before-verb detail-between-verbs place-after-verb place-first place-after-subject
  M: detail-between-verbs manner-before-verb manner-first detail-before-description manner-after-verb
  E: experiencer-first experiencer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb
  X: adverb-before-verb
