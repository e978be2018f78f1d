name: Hrvatski
tag: hr-HR
direction: ltr
spacing: words
capitals: standard
alphabet: a-z čćđšž
quotes: „ ”
readings: none
dictionary: hr
accepted-words: Anki Premium Mia Mije Miji Miju Mijom Mijin Mijina Mijini Mijinu Mijinom Leo Lea Leu Leove Leovi Leovoj Leovu Nine Nini Ninino Nininim Nininu Omar Omarov Omarova Omarove Sarinoj Silva Silve Silvi Silvu Silvom Tomov Tomovim Tomovoj Tomovu Tokija Tokiju pizza pizzu Pizzu svrbjeti pesimistica vratarka vratarke partitiv konjunktiv jusiv supin gerund priložni sročne jesni odvaguje nadopunjuje pristupnik svijetao
reviews: 1
# V is the verb that carries the meaning, and Vb an infinitive that depends on it.
# The letter c is kept for helping verbs and clitics: Vc (sam, ću, bih, se, nisam), and the pronouns Oc, Rc and Ec.
# A clitic verb is Vb instead where V has the note verb-after-clitics, whose claim does not count Vc.
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  Vc=QUESTION: verb-first-in-question
  Vb=QUESTION: verb-first-in-question
  Vb=AUXILIARY,FUTURE,CONDITIONAL,REFLEXIVE,IMPERSONAL: clitic-second clitic-cluster word-before-word($Oc,$Vb) word-before-word($Rc,$Vb)
  Vc=not: negation-before-verb
  Vc=AUXILIARY,FUTURE,CONDITIONAL,REFLEXIVE,IMPERSONAL,PASSIVE: clitic-second clitic-cluster word-before-word($Oc,$Vc) word-before-word($Rc,$Vc) word-before-word($Ec,$Vc)
  Oc=i,you,you-plural,he,she,it,we,they,self: clitic-second clitic-cluster
  Rc=i,you,you-plural,he,she,it,we,they,self: clitic-second clitic-cluster
  Ec=i,you,you-plural,he,she,it,we,they: clitic-second clitic-cluster
  S: subject-first subject-after-verb-in-question subject-before-verb subject-before-complement subject-after-complement subject-after-verb
  Vb=INFINITIVE: second-verb-follows verbs-together
  V=IMPERATIVE: verb-first-in-command
  V=QUESTION: verb-first-in-question
  V=CONVERB: infinitive-first
  # Of the forms of "biti", only the short present is a clitic: not nije, bio, biti or bude.
  V=not,PAST,INFINITIVE,PARTICIPLE,PERFECTIVE: verb-after-subject verb-after-linker verb-after-question-word verb-before-object verb-first-no-subject verb-after-object verb-after-opener verb-before-clause
  V=be,COPULA: clitic-second clitic-cluster word-before-word($Ec,$V) word-before-word($Rc,$V)
  V: verb-after-subject verb-after-linker verb-first-no-subject verb-after-question-word verb-after-experiencer verb-before-object verb-after-object verb-after-opener verb-before-clause
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-before-receiver object-after-verb object-before-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-first complement-after-object complement-after-subject complement-after-verb complement-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T=often,always,never,sometimes,already,still,yet,ever,rarely,seldom,usually,normally,generally: frequency-before-verb
  T: time-first time-before-verb time-after-verb time-after-subject time-before-place
  P: place-first place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective standard-before-adjective
  M: detail-after-description manner-before-verb detail-before-description manner-after-verb manner-first manner-after-object
  L=and,but,or,but-rather,so,whereas,otherwise: linker-between-clauses linker-opens-sentence
  L=then: linker-opens-sentence
  L: linker-first linker-after-subject linker-before-verb linker-after-verb
  X=not: negation-before-denied
  X=please: courtesy-before-verb courtesy-last aside-after-phrase
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=VOCATIVE: address-first address-last
  X=probably,perhaps,unfortunately,of-course,frankly,admittedly,with-all-due-respect,on-reflection,must-deduction,judging-by: comment-first
  X: adverb-before-verb adverb-after-verb
