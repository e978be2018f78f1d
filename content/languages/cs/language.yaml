name: Čeština
tag: cs-CZ
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áčďéěíňóřšťúůýž
quotes: „ “
readings: none
dictionary: cs
accepted-words: Anki Premium Miu Miou Mio Miin Miina Miini Silvovi tančíval jusiv supinum
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb subject-after-verb-in-question thing-after-experiencer subject-after-verb subject-before-complement subject-after-complement
  # Vb holds the verb's clitics (jsem, bych, se, si), Vc and Vd its infinitives and participles.
  # Keyed entries are tried in this order, so these two stay above those for V.
  Vb=AUXILIARY,CONDITIONAL,REFLEXIVE: clitic-second clitic-cluster
  Vc=exist: second-verb-follows
  V=exist: verb-first-in-question verb-before-new-subject
  V=INFINITIVE: second-verb-follows infinitive-first topic-first
  V=i,you,he,she,it,we,you-plural,they: verb-first-in-command verb-after-question-word verb-after-subject verb-after-linker verb-after-opener verb-first-no-subject verb-first-in-question verb-before-object verb-before-clause focus-last subject-in-verb
  V: verb-first-in-command verb-after-question-word verb-after-subject verb-after-linker verb-after-opener verb-first-no-subject verb-first-in-question verb-before-object verb-before-clause verb-after-experiencer verb-after-object
  Vb: second-verb-follows verbs-together
  O=at,about,for,of,on,to,with: object-after-verb
  O=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster topic-first
  O=ACCUSATIVE,GENITIVE,DATIVE,this,that: emphasis-first
  O: object-after-verb object-after-receiver object-after-subject
  R=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster emphasis-first
  R=DATIVE: emphasis-first
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  E=INSTRUMENTAL: doer-after-verb doer-before-verb
  E=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster emphasis-first
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C=INSTRUMENTAL,as: complement-after-object
  C: complement-after-verb complement-first complement-after-subject
  T=always,often,sometimes,usually,normally,rarely,seldom,never,ever,already,still,yet: frequency-before-verb
  T: time-first time-after-subject time-before-verb time-before-place time-after-verb
  P: place-first place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M=bravely,calmly,carefully,easily,fiercely,generously,gently,heavily,instinctively,loudly,nervously,patiently,proudly,quickly,quietly,reluctantly,secretly,silently,wistfully: manner-before-verb focus-last
  M: manner-first manner-before-verb detail-after-description detail-before-description manner-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X=VOCATIVE: address-first address-last
  X=please: courtesy-before-verb courtesy-last aside-after-phrase request-with($X)
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first courtesy-last
  X=also,even,only: particle-before-focus($X)
  X=perhaps,probably,of-course,unfortunately,frankly: comment-first
  X: adverb-before-verb adverb-after-verb
