name: Eesti
tag: et-EE
direction: ltr
spacing: words
capitals: standard
alphabet: a-z šžõäöü
quotes: „ “
readings: none
dictionary: et
accepted-words: >-
  Mia Novak Anki Omar Tom Silva Tomi Tomil garaažis Miat Silvat Garaažist dušš šokolaad Tomile Indiast tšekki
  Silvale Oranž Kairosse Novakit Kanada ülakorrusel Tokyo Silvalt Indiasse kaubikut hostel Omari džässikontserdist
  Niinat kaubiku Kaubiku Üürileandja Mial esmaspäeval esmaspäevast Šokolaadiküpsisest purskkaevu Purskkaevu Silvaga
  Indias Ärge vikerkaart umbrohtu umbrohuga brošüürid investorid tšellot töölesõidule Kanadas hinnanguliselt
  nüüdisaegne Tokyos Omaril tšeki hajameelne rahastab kalliskivi žargooni kognitiivseid meteoroloogilistest
  muinasesemete kasumlikkus Omarile esmatähtsaks häirivam külaskäiku umbmäärane naissugu kaudkääne jussiiv
  umbisikuline olemasolul teadaolevale Teadaolev teadaolevast naissoo naissoost omastusliite Kaudkõnes Kaudküsimuse
  teadaoleva Argikeeles Kõrgtase Premium brauseri saidil Lähtesta lähtestada analüütikat varundata Kairo India
  Pariis rahastama muinasese tähelepanu menuk brošüür tšello purskkaev garaaž investor žargoon džäss üürileandja
  esmaspäev pitsa vikerkaar tšekk kaubik külaskäik umbrohi kognitiivne meteoroloogiline oranž esmatähtis
reviews: 1
order:
  any=RELATIVE,whose-link,where-link: relative-word-first
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  X=QUESTION: question-particle-first(kas)
  X=please: courtesy-before-verb courtesy-last adverb-after-verb
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,leo,tom,nina,sara,omar,mr-silva,ms-novak: address-first address-last
  X=probably,perhaps,unfortunately,of-course,frankly,admittedly,on-reflection,with-all-due-respect: comment-first
  T=often,always,sometimes,never,ever,already,still,yet,usually,normally,rarely,seldom: frequency-after-verb
  X=also: particle-before-focus(ka)
  X=even: particle-before-focus(isegi)
  M=than: standard-after-adjective
  L=so,otherwise: linker-takes-first-place($L)
  S: thing-after-experiencer subject-first subject-before-verb subject-after-verb-in-question subject-after-verb-second subject-after-verb subject-before-complement subject-after-complement
  V: verb-first-after-clause verb-first-in-command verb-first-no-subject verb-first-in-question verb-after-subject verb-after-question-word verb-after-experiencer verb-second verb-after-opener verb-last-in-subclause verb-after-object verb-before-object
  Vb: second-verb-last second-verb-follows verbs-together
  O: object-between-verbs object-after-receiver object-after-verb object-before-verb object-after-subject thing-after-experiencer
  R: receiver-before-verb receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-first complement-before-verb complement-after-subject
  E: experiencer-first experiencer-before-verb experiencer-after-verb
  T: time-first detail-between-verbs time-before-place time-after-verb time-after-subject time-before-verb
  P: place-first detail-between-verbs place-after-verb place-before-verb place-after-subject
  M: manner-first detail-between-verbs detail-before-description detail-after-description manner-after-verb manner-before-verb
  L: linker-between-clauses linker-opens-sentence linker-after-verb linker-first linker-after-subject linker-before-verb
  X: adverb-after-verb adverb-before-verb
