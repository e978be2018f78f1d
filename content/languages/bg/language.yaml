name: Български
tag: bg-BG
direction: ltr
spacing: words
capitals: standard
alphabet: а-ъ ьюяѝ
quotes: „ “
readings: automatic
dictionary: bg
accepted-words: >-
  Anki Сара Лео двайсет дванайсет четирийсет хостел професорка професорката пекарна продължиха няколкото биоразнообразие
  хитроумен фериботен фериботната предшественичка предшественичката камо болеше начисли артефакт артефакти контрапродуктивен
  контрапродуктивна уредничка уредничката ед мн партитив вършител вършителя вършителят вършителите комитатив абесив инесив
  елатив илатив адесив алатив супересив сублатив делатив есив транслатив терминатив перфект юсив супин герундий наречна
  Премиум интернет нулирай нулира МБ
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-first subject-before-verb subject-after-verb subject-before-complement subject-after-complement
  # "ли" stays in the verb's phrase. Such a verb stands ahead of its subject because it is what is asked about.
  V=QUESTION: verb-after-subject verb-first-no-subject emphasis-first verb-after-opener
  # These phrases open with a word that may start a clause; only the present of "съм" may not.
  V=not,PAST,IMPERFECT,PAST_PERFECT,FUTURE,CONDITIONAL,LINKER: verb-after-question-word verb-first-in-command verb-after-subject verb-after-linker verb-first-no-subject verb-after-opener
  V=be: verb-after-question-word verb-after-subject clitic-second
  V=CONVERB: infinitive-first
  V=exist: verb-after-opener verb-first-no-subject
  V: verb-after-question-word verb-first-in-command verb-after-subject verb-after-experiencer verb-after-linker verb-first-no-subject verb-after-opener verb-before-object verb-before-clause
  Vb: second-verb-follows verbs-together
  # Only the short, unstressed pronouns carry a case label.
  O=ACCUSATIVE: pronoun-before-verb clitic-second clitic-cluster
  R=DATIVE: pronoun-before-verb clitic-second clitic-cluster
  E=DATIVE,ACCUSATIVE: pronoun-before-verb clitic-second clitic-cluster
  X=REFLEXIVE: pronoun-before-verb clitic-second clitic-cluster
  O=DEFINITE,this,that: object-after-verb topic-first
  O: object-after-verb object-after-subject object-before-verb
  R: receiver-after-object receiver-after-verb receiver-before-verb receiver-before-object
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-after-object complement-after-verb complement-first complement-after-subject complement-before-verb
  T=always,never,often,rarely,seldom,sometimes,usually,normally,generally,already,still,yet,ever,just,constantly: frequency-before-verb
  T=for-duration,twice,time-occasion: duration-after-verb
  T: time-first time-after-verb time-before-verb time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M=quickly,quietly,easily,calmly,slowly,carefully,gently,loudly,clearly,correctly,fluently,patiently,proudly,silently,secretly,bravely,nervously,fiercely,reluctantly,gladly,generously,hard-adv,much,barely: manner-before-verb manner-after-verb
  M: manner-first detail-after-description manner-after-verb manner-before-verb detail-before-description
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-subject linker-before-verb linker-after-verb
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,leo,tom,nina,omar,sara,mr-silva,ms-novak,dear: address-first address-last aside-after-phrase
  X=perhaps,probably,frankly,unfortunately,of-course,admittedly,with-all-due-respect,on-reflection,seem: comment-first adverb-before-verb aside-after-phrase
  X=not: negation-before-verb negation-before-denied
  X: adverb-before-verb adverb-after-verb
