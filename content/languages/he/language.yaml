name: עברית
tag: he-IL
direction: rtl
spacing: words
capitals: none
alphabet: א-ת
quotes: '" "'
readings: written
dictionary: he
accepted-words: >-
  Anki עומאר ועומאר לעומאר שעומאר כשעומאר טום לטום שלטום ליאו שליאו וליאו לליאו סילבה נובאק
  אמא לאמא פארק לפארק מהפארק מוזיאון המוזיאון שהמוזיאון פירות הפאי ג'אז הג'אז אונייה לאוניות
  פרבר בפרבר בפרברים פרברי יאכטה ז'קט הז'קט הסיסמה מגינים אובדן איתו איתה איתך איתם תיאטרון התיאטרון
  קאנו לקאנו תמהוני התמהוני אמיתי האמיתית האיווי סופינום גרונד קורית איטית יושבני להימס
  ריענון לריענון הריענון בריענון פרימיום הפרימיום
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  L=RELATIVE: relative-after-noun
  L=QUESTION: linker-first
  X=QUESTION: question-particle-first(האם)
  X=not: negation-before-verb negation-before-denied negation-first
  X=please: courtesy-last courtesy-before-verb aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=sorry,excuse-me,thank-you: courtesy-last
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,unfortunately,frankly,of-course,admittedly,incidentally,on-reflection,with-all-due-respect,nevertheless,may,seem: comment-first adverb-before-verb aside-after-phrase
  T=always,never,already,still,yet,ever,usually,sometimes,often,rarely,seldom: frequency-before-verb
  T=for-duration,twice,long-time: duration-after-verb
  M=than,as: standard-after-adjective
  V=exist: verb-before-new-subject
  V=have: verb-after-experiencer verb-before-new-subject
  V=INFINITIVE: infinitive-first
  E=by: doer-after-verb
  S: subject-first subject-before-verb thing-after-experiencer subject-after-verb subject-before-complement subject-after-complement subject-after-topic
  V: verb-first-in-command verb-after-subject verb-after-experiencer verb-after-negation verb-after-question-word verb-first-no-subject verb-before-object verb-after-opener verb-before-clause verb-after-linker verb-after-object
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-before-receiver object-after-verb detail-after-description object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb detail-after-description receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first complement-before-verb
  T: time-first time-after-verb time-after-subject time-before-verb time-before-place detail-after-description
  P: place-first place-after-verb place-after-subject place-before-verb detail-after-description
  M: manner-first detail-after-description manner-after-object manner-after-verb manner-before-verb detail-before-description
  E: experiencer-first experiencer-after-verb experiencer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb
  X: adverb-before-verb adverb-after-verb
