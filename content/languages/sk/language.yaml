name: Slovenčina
tag: sk-SK
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áäčďéíĺľňóôöŕšťúýž
quotes: „ “
readings: none
dictionary: sk
accepted-words: >-
  Anki Premium offline cloudu Nováková Silvom Silvovi
  Mia Mie Mii Miu Miou Miin Miina Miini Miinu Ninina Nininu Nininých Sárin Sárina Sárinej Sárinom Sárinu
  Leove Leovej Leovi Omarova Omarove Omarovu Toma Tomov Tomova Tomovej Tomovi Tomovom Tomovu Tomovým
  hrdinkin ohrýzajúce padaním pochodujúca precvičovaním spiaci spiacim synopsa synopsu ťuknutí zvyknutá zvyknutý
  citovacie časovaným jusív konjunktívom partitív priebehový supínum zmierňujúce
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  V=AUXILIARY,REFLEXIVE,CONDITIONAL: clitic-second clitic-cluster
  # A pronoun after a preposition is stressed, so it is no clitic.
  O=on,at,about,with,from,for,over: object-after-verb object-before-verb
  R=for,with: receiver-after-verb receiver-before-verb
  O=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster pronoun-early
  R=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster pronoun-early
  E=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster pronoun-early
  P=here,there: place-first pronoun-early
  T=often,always,never,sometimes,usually,normally,generally,ever,already,still,yet,rarely,seldom: frequency-before-verb frequency-after-verb
  M=easily,silently,secretly,together,quietly,bravely,generously,calmly: manner-before-verb
  M=than: standard-after-adjective
  V=exist: verb-first-in-question verb-before-new-subject
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,frankly,of-course,unfortunately,with-all-due-respect: comment-first
  S: subject-first subject-after-verb-in-question subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V: verb-first-in-command verb-after-question-word verb-after-subject verb-after-linker verb-first-no-subject verb-first-in-question verb-after-experiencer verb-after-opener verb-before-object verb-before-clause verb-after-object
  Vb: second-verb-follows
  O: object-after-receiver object-after-verb object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-first complement-before-verb complement-after-subject
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first time-after-subject time-before-verb time-before-place time-after-verb
  P: place-first place-after-verb place-before-verb place-after-subject
  M: manner-first manner-before-verb detail-after-description detail-before-description manner-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-after-verb linker-before-verb
  X: adverb-before-verb adverb-after-verb
