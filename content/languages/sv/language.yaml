name: Svenska
tag: sv-SE
direction: ltr
spacing: words
capitals: standard
alphabet: a-z åäöé
quotes: ” ”
readings: none
dictionary: sv
accepted-words: Novak Anki söndagste instrumentalis lokativ prepositionskasus oblik jussiv frågeledet artighetsord artighetsordet sägeverbet vidhängt mängdord rörelseverb tidsord possessivändelse
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=PLACEHOLDER: placeholder-subject(det)
  S: subject-after-verb-in-question subject-after-verb-second subject-first subject-before-verb subject-after-verb subject-before-complement
  V=IMPERATIVE: verb-first-in-command
  V=INFINITIVE: infinitive-first
  V: verb-first-in-question verb-first-after-clause verb-after-question-word verb-first-no-subject verb-second verb-after-subject verb-before-object verb-before-clause verb-after-linker
  Vb: second-verb-follows
  O: object-after-receiver object-before-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=often,always,never,sometimes,already,still,ever,rarely,seldom,usually,normally,generally: time-first frequency-after-verb frequency-before-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-before-time place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb
  E: experiencer-after-verb experiencer-first
  L=and,but,or,so,but-rather: linker-between-clauses
  L: linker-opens-sentence linker-first linker-after-verb
  X=not: negation-before-verb-in-subclause negation-after-verb negation-before-denied negation-first
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=perhaps,probably,unfortunately,of-course,admittedly,frankly,on-reflection: comment-first
  X: adverb-after-verb adverb-before-verb
