name: Norsk bokmål
tag: nb-NO
direction: ltr
spacing: words
capitals: standard
alphabet: a-z æøåé
quotes: « »
readings: none
dictionary: nb
accepted-words: Novak Anki Appen Dataene Datoen Eiendomsordet Firmaet Hovedpoenget Husvertinnen Høflighetsordet Klimaet Landsbyboerne Leo Leos MB Mias Naboen Naboene Noe Noen Omars Oppslagsform Poenget Premium Relativpronomenet Saras Setningsstyrke Silva Spørreleddet Søndagsteen Talehastighet Temaet Tidsord Verbformen adverbform appen appens beboer beboere broen bruksanalyse butikkontoen dataene datoene eiendomsendelsen eneboer fakturaen firmaet følelsesmessig gerundium hovedpoenget husvertinne hvitløkssaus høflighetsord jussiv kanoen kontraktsmessig kontraktsmessige kontraproduktiv kålsuppen landsbyboer landsbyboerne laptop laptopen matkritiker mi mislykkes morsmålsbrukere naboen naboene naboer noe noen ordparene panoramaet pianoet poeng poenget poengtert preposisjonskasus relativpronomen risikoen sitatord sofaen språkpar studioet telleord tidsord verandaen verbform verbformen ytringsverbet
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,where-link,whose-link: relative-word-first
  S=PLACEHOLDER: subject-after-verb-in-question placeholder-subject(det)
  S: subject-after-verb-in-question subject-after-verb-second subject-first subject-before-verb subject-after-verb subject-before-complement
  V=IMPERATIVE: verb-after-negation verb-first-in-command
  V=PAST_PERFECT,CONDITIONAL: verb-first-in-condition
  V: verb-first-in-question verb-first-in-command verb-after-question-word verb-first-after-clause verb-first-no-subject verb-second verb-after-subject verb-before-object verb-after-linker verb-after-opener
  Vb: second-verb-follows verbs-together
  O: object-after-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-after-subject complement-first
  T=always,never,often,sometimes,usually,rarely,seldom,already,still,ever,yet,just,constantly,normally,generally: time-first frequency-after-verb frequency-before-verb
  T=for-duration,long-time,twice: time-first duration-after-verb
  T: time-first time-after-verb time-after-subject time-before-verb
  P: place-first place-before-time place-after-verb place-after-subject
  M=than: standard-after-adjective
  M: manner-first manner-after-object detail-after-description manner-after-verb manner-before-verb detail-before-description
  E=by: doer-after-verb
  E: experiencer-first experiencer-after-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-verb linker-after-subject
  X=not: negation-before-verb-in-subclause negation-after-verb negation-first negation-before-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=sorry,excuse-me,thank-you: courtesy-last
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=perhaps,probably,unfortunately,of-course,frankly,admittedly,nevertheless,incidentally,on-reflection,however: adverb-after-verb comment-first
  X: adverb-after-verb adverb-before-verb
