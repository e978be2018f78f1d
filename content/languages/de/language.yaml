name: Deutsch
tag: de-DE
direction: ltr
spacing: words
capitals: standard
alphabet: a-z äöüßé
quotes: „ “
readings: none
dictionary: de
accepted-words: Mia Novak Anki Adverbform Antippen App Cloud Geräuschs Hostel Höflichkeitswort Jussiv KI-Sprachmodellen Knoblauchsoße Kohlsuppe Kurator Kuratorin Kürbispflanze Leo Leos Lokativ Mias Nachbarskind Obliquus Omar Omars Partitiv Premium Präpositiv Restaurantkritiker Sagens Sara Saras Silva Silvas Store Store-Konto Supinum Tagträumen Toms Verlaufsform Verneinungsverb Verneinungswort Zitierwort abzureißen ausstecken auszustecken babysitten babysittest hierhergekommen kaputtging nebeneinanderzustellen offenbleiben quelloffenen sachkundigsten schiefgelaufen solar streunend streunendes tagträumen verschwänden versöhnlicherer wegfällt weiterlesen weiterläuft weiterschreiben wiederaufbauen zurückkam zurückließ
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,whose-link,where-link: relative-word-first
  S=PLACEHOLDER: placeholder-subject(es)
  S: subject-after-verb-in-question subject-first subject-after-verb-second subject-before-verb subject-after-verb subject-before-complement
  V=IMPERATIVE: verb-first-in-command
  V=INFINITIVE: infinitive-last
  V: verb-last-after($L) verb-last-in-subclause verb-first-in-question verb-after-question-word verb-first-after-clause verb-first-no-subject verb-second verb-after-subject
  Vb: second-verb-last verbs-together second-verb-follows
  O=REFLEXIVE,i,you,you-plural,he,she,it,we,they: pronoun-early
  O: object-after-receiver object-before-receiver object-between-verbs object-after-verb object-before-verb object-after-subject
  R=REFLEXIVE: pronoun-early
  R=i,you,you-plural,he,she,we,they: receiver-before-object pronoun-early
  R: receiver-before-object receiver-after-object receiver-after-verb receiver-before-verb
  C: complement-after-object complement-after-verb complement-before-verb complement-after-subject complement-first
  E: experiencer-first experiencer-after-verb experiencer-before-verb
  T=often,always,never,sometimes,already,still,yet,ever,rarely,seldom,usually: frequency-after-verb
  T: time-first time-before-place detail-between-verbs time-after-verb time-before-verb time-after-subject
  P: detail-between-verbs place-after-verb place-first place-before-verb place-after-subject
  M=than: standard-after-adjective
  M: detail-between-verbs detail-before-description detail-after-description manner-after-verb manner-first manner-before-verb
  L=so,otherwise,nevertheless,then,either: linker-takes-first-place($L) linker-after-verb
  L=and,but,or,but-rather,because,unless: linker-after-verb linker-between-clauses linker-opens-sentence
  L: linker-after-verb linker-first linker-after-subject linker-before-verb
  X=not: negation-before-denied negation-after-verb negation-before-verb-in-subclause
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak: address-first address-last
  X=probably,perhaps,unfortunately,of-course,frankly,admittedly,with-all-due-respect: comment-first
  X=PLACEHOLDER: placeholder-subject(es)
  X: adverb-after-verb adverb-before-verb
