name: Lietuvių
tag: lt-LT
direction: ltr
spacing: words
capitals: standard
alphabet: a-z ąčęėįšųūž
quotes: „ “
readings: none
dictionary: lt
accepted-words: >-
  Novak Anki Premium Mija Miją Mijos Mijai Sara Sarai Saros Leo Tokijas Tokijo Tokijuje
  dubenėlis Dubenėlis Nesijaudink ingredientas ingredientus kepėjas kepėjui Kepėjui spėlionė Spėlionės spėlionių
  bestseleris bestseleriu aikteli fosilija fosiliją pameistrystė pameistrystę skalbyklė palikuonys
  bepradedanti beužmiegąs beužsidegąs nebepakeisi abliatyvas partityvas konjunktyvas konjunktyvu jusyvas supinas
  gerundijus Įterpinys Patyrėjas analitikos debesiją Gimtakalbiai
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=no-matter,whatever,whoever,wherever,whichever: opener-first(kad_ir)
  X=QUESTION: question-particle-first(ar)
  X=not: negation-before-denied
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=VOCATIVE: address-first address-last
  X=of-course,frankly,admittedly,unfortunately,incidentally,on-reflection,with-all-due-respect,judging-by,seem: comment-first aside-after-phrase
  X=perhaps,probably: comment-first adverb-before-verb
  T=often,always,never,sometimes,rarely,seldom,usually,normally,generally,constantly,ever,already,still,yet: frequency-before-verb
  T=for-duration: duration-after-verb
  T=today,tomorrow,yesterday,tonight,last-night,now,morning,afternoon,evening,night,midnight,noon,day,daytime,week,month,year,hour,minute,oclock,monday,tuesday,friday,saturday,sunday,winter,spring,early,earlier,late-adv,on-time,often,twice,time-occasion,during,within,since,until,before,after: time-first time-before-verb focus-last
  O=i,you,he,she,it,we,you-plural,they,self,each-other,nothing,everything: pronoun-before-verb object-between-verbs pronoun-early
  R=i,you,he,she,it,we,you-plural,they: pronoun-before-verb pronoun-early
  O=ACCUSATIVE,GENITIVE: object-after-receiver object-after-verb topic-first
  S=mia,nina,sara,ms-novak,leo,omar,tom,mr-silva: subject-first subject-before-verb new-subject-last
  M=than: standard-after-adjective
  V=exist: verb-before-new-subject
  E=by: doer-after-verb doer-before-verb
  V=CONVERB,INFINITIVE,PARTICIPLE: infinitive-first
  S: subject-first thing-after-experiencer subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V: verb-first-in-command verb-after-experiencer verb-after-subject verb-after-question-word verb-first-no-subject verb-after-linker verb-before-object verb-after-opener verb-before-clause verb-after-object
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-after-verb object-before-verb object-after-subject object-before-receiver
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first complement-before-verb
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first time-before-verb time-after-subject detail-between-verbs time-before-place
  P: place-first detail-between-verbs place-after-verb place-before-verb place-after-subject
  M: manner-before-verb detail-before-description detail-after-description detail-between-verbs manner-after-verb manner-first
  M=despite,because-of,owing-to,in-view-of,in-accordance-with,in-terms-of,instead-of: manner-first
  L: linker-between-clauses linker-opens-sentence linker-first linker-before-verb
  X: adverb-before-verb adverb-after-verb
