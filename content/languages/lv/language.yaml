name: Latviešu
tag: lv-LV
direction: ltr
spacing: words
capitals: standard
alphabet: a-pr-vz āčēģīķļņšūž
quotes: „ ”
readings: none
dictionary: lv
accepted-words: >-
  Anki Premium Omars Omar Omara Omaram Sāra Sāras Sārai Sāru Nīna Nīnas Nīnai Nīnu Nīnā Novākas
  pabūtu brīvdabā ananass ananasu ciena cukurūdens cukurūdeni samiernieciskāks satraucošāks
  nekatrā skaitāmvārds skaitāmvārdu jusīvs supīns gerundijs saistītājvārds Saistītājvārds mērāmā
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  S: thing-after-experiencer subject-first subject-before-verb subject-after-verb subject-before-complement subject-after-complement
  V=IMPERATIVE: verb-first-in-command
  V=exist: verb-before-new-subject
  V: verb-after-experiencer verb-after-subject verb-after-question-word verb-first-no-subject verb-before-object verb-after-object verb-before-clause verb-after-linker verb-after-opener
  Vb: second-verb-follows
  O=i,you,he,she,it,we,you-plural,they: pronoun-before-verb pronoun-early
  O: object-after-receiver object-before-receiver object-after-verb object-before-verb object-after-subject
  R=i,you,he,she,it,we,you-plural,they: pronoun-before-verb pronoun-early
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first complement-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=always,often,sometimes,never,ever,already,still,yet,usually,generally,normally,rarely,seldom: frequency-before-verb
  T=for-duration,twice,time-occasion: duration-after-verb
  T: time-first time-after-subject time-before-verb time-after-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first manner-before-verb detail-after-description detail-before-description manner-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-before-verb linker-after-subject
  X=QUESTION: question-particle-first(vai)
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom,dear: address-first address-last aside-after-phrase
  X=frankly,of-course,admittedly,on-reflection,with-all-due-respect,judging-by,incidentally,seem,possible: comment-first aside-after-phrase
  X=unfortunately,perhaps,probably: comment-first
  X: adverb-before-verb adverb-after-verb
