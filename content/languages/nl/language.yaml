name: Nederlands
tag: nl-NL
direction: ltr
spacing: words
capitals: dutch
alphabet: a-z áäéèêëíïóöúü
quotes: ‘ ’
readings: none
dictionary: nl
accepted-words: Novak Anki visstoofpot wegdroomt kapotging teruggezwommen denkbeeldigs onwaarschijnlijkers bijeenkropen bijeenkruipen reservepan voorzetselnaamval partitief ergatief naamwoordsvorm jussief supinum handelingsnaamwoord plaatsvuller spijtigs leerpad Halfgevorderd Zinsbouwkracht appwinkel
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S: subject-after-verb-in-question subject-after-verb-second subject-after-verb subject-first subject-before-verb subject-before-complement
  V: verb-last-after($L) verb-last-in-subclause verb-first-in-command verb-after-question-word verb-first-in-question verb-first-after-clause verb-first-no-subject verb-second verbs-together verb-after-object verb-after-subject verb-before-clause
  V=INFINITIVE: infinitive-last
  Vb: verb-last-in-subclause second-verb-last verbs-together second-verb-follows
  O=i,you,he,she,it,we,they,REFLEXIVE: pronoun-early
  O: object-after-receiver object-before-receiver object-between-verbs object-after-verb object-before-verb object-after-subject
  R=i,you,he,she,we,they: receiver-before-object receiver-after-object pronoun-early
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-before-verb complement-after-subject complement-first
  T=always,never,often,sometimes,usually,rarely,seldom,ever,already,still,yet: frequency-after-verb time-first frequency-before-verb
  T: time-first time-before-place detail-between-verbs time-after-verb time-before-verb time-after-subject
  P: place-first detail-between-verbs place-after-verb place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first detail-between-verbs detail-before-description detail-after-description manner-after-verb manner-before-verb
  E: experiencer-first experiencer-after-verb experiencer-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-verb linker-before-verb
  X=PLACEHOLDER: placeholder-subject(er)
  X=REFLEXIVE: pronoun-early clitic-cluster
  X=not: negation-before-verb-in-subclause negation-last negation-before-denied negation-after-verb
  X=please: courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=perhaps,probably,possible,generally,frankly,unfortunately,of-course,admittedly,incidentally,on-reflection: adverb-after-verb comment-first
  X: adverb-after-verb adverb-before-verb
