name: Српски
tag: sr-RS
direction: ltr
spacing: words
capitals: standard
alphabet: а-и к-ш ђјљњћџ
quotes: „ “
readings: automatic
accepted-words: Anki
reviews: 1
# V is the verb that carries the meaning, wherever it stands. A helping verb (сам, ћу, бих, нисам) is always Vb,
# and a verb that completes V takes the next free letter.
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  Xb=QUESTION: clitic-second question-particle-after-focus(ли)
  X=QUESTION: question-particle-first(да_ли)
  X=REFLEXIVE,IMPERSONAL,PASSIVE: clitic-second clitic-cluster word-before-word($Lb,се)
  X=REFLEXIVE: reflexive-verb(се)
  X=IMPERSONAL: people-in-general-with(се)
  X=PASSIVE: passive-with(се)
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=VOCATIVE: address-first address-last
  X=frankly,admittedly,on-reflection,with-all-due-respect,judging-by: comment-first aside-after-phrase
  X: adverb-before-verb adverb-after-verb
  V=LINKER: second-verb-follows
  Vb=not: negation-before-verb negation-with($Vb)
  Vb=AUXILIARY,FUTURE,CONDITIONAL: clitic-second clitic-cluster verb-first-in-question
  Vb=AUXILIARY: auxiliary-forms-tense($Vb,PAST)
  Vb=FUTURE: auxiliary-forms-tense($Vb,FUTURE)
  Vb=CONDITIONAL: auxiliary-forms-tense($Vb,CONDITIONAL)
  V=rain-verb: verb-before-new-subject
  V=CONVERB: infinitive-first
  # The stressed forms of бити (није, био, биће, буде, јесте) stand where any verb does; only the rest are clitics.
  V=not,PAST,FUTURE,PRESENT,INFINITIVE,PARTICIPLE,EMPHASIS: second-verb-follows verb-first-in-command verb-after-subject verb-after-question-word verb-after-experiencer verb-before-object verb-after-linker verb-after-opener verb-first-no-subject verb-before-clause verbs-together verb-after-object
  V=PAST,INFINITIVE: verb-after-clitics
  V=be: clitic-second clitic-cluster verb-first-in-question
  Vb: second-verb-follows
  V: verb-first-in-command verb-after-subject verb-after-question-word verb-after-experiencer verb-before-object verb-after-linker verb-after-opener verb-first-in-question verb-first-no-subject verb-before-clause verbs-together verb-after-object
  S: subject-first subject-before-verb subject-before-complement thing-after-experiencer subject-after-verb-in-question subject-after-complement subject-after-verb
  O=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster word-before-word($Lb,$O)
  O=ACCUSATIVE,GENITIVE,this,that,my,your,his,her,our,their,nothing,everything: object-after-verb emphasis-first
  O: object-after-verb object-after-receiver object-before-verb object-after-subject
  R=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster word-before-word($Lb,$R)
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  E=i,you,he,she,it,we,you-plural,they: clitic-second clitic-cluster word-before-word($Lb,$E)
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  C: complement-first complement-after-object complement-after-verb complement-after-subject complement-before-verb
  T=always,never,often,sometimes,usually,rarely,seldom,already,still,yet,ever,just: frequency-before-verb
  T=for-duration: duration-after-verb
  T: time-first time-before-verb time-after-verb time-after-subject
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M=slowly,quickly,quietly,easily,correctly,carefully,loudly,gladly,reluctantly,instinctively,prefer,well,calmly,bravely,secretly,silently,nervously,fiercely,wistfully,proudly: manner-before-verb manner-after-verb
  M: manner-first detail-after-description manner-before-verb detail-before-description manner-after-verb
  L=LINKER: verb-linker(да)
  L=and,but,so,or,but-rather,whereas,otherwise: linker-between-clauses
  L: linker-first linker-before-verb
