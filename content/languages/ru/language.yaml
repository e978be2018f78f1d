name: Русский
tag: ru-RU
direction: ltr
spacing: words
capitals: standard
alphabet: а-я ё
quotes: « »
readings: automatic
dictionary: ru
accepted-words: >-
  Anki Мия Мии Мию Мией Лео Новак Силва Силвы Силве Силву Силвой Премиум МБ ИИ
  хостел биоразнообразие биоразнообразия профинансирует профинансировать начислить контрпродуктивный контрпродуктивной
  партитив абессив инессив элатив иллатив адессив аллатив суперессив сублатив делатив эссив транслатив терминатив
  предпрошедшее юссив сказуемым
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V: verb-first-in-command verb-after-experiencer verb-after-subject verb-after-question-word verb-first-no-subject verb-before-object verb-before-clause verb-after-object verb-after-opener verb-first-in-question verb-after-linker verb-after-negation verbs-together
  Vb: second-verb-follows verbs-together
  O=i,you,he,she,it,we,you-plural,they,self,nothing,nobody,something,anything,everything: pronoun-before-verb
  O: object-after-receiver object-after-verb object-before-verb thing-after-experiencer detail-after-description detail-before-description object-after-subject
  R=i,you,he,she,it,we,you-plural,they,self,nobody: pronoun-before-verb
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb detail-after-description detail-before-description
  C: complement-after-verb complement-after-subject complement-first complement-before-verb thing-after-experiencer
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=always,often,never,sometimes,usually,rarely,seldom,already,still,yet,ever,constantly,just: frequency-before-verb
  T: time-first time-before-verb time-after-subject time-after-verb time-before-place detail-after-description
  P: place-first place-after-verb place-before-verb place-after-subject detail-after-description detail-before-description
  M=than: standard-after-adjective
  M: manner-before-verb manner-after-verb detail-before-description detail-after-description manner-first
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X=not: negation-before-denied negation-before-verb
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=sorry,excuse-me,thank-you: courtesy-last
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=CONDITIONAL: clitic-second adverb-before-verb adverb-after-verb
  X=whether: question-particle-after-focus(ли)
  X=perhaps,probably,may,must-deduction,seem,of-course,unfortunately,frankly,admittedly,incidentally,generally,quite-possibly,on-reflection,with-all-due-respect,notoriously: comment-first aside-after-phrase
  X: adverb-before-verb adverb-after-verb
