labels:
  DEFINITE: de, het
  INDEFINITE: een, wat
  SINGULAR: enkelvoud
  PLURAL: meervoud
  DUAL: tweevoud
  MASCULINE: mannelijk
  FEMININE: vrouwelijk
  NEUTER: onzijdig
  COMMON_GENDER: niet-onzijdig
  ANIMATE: levend
  INANIMATE: niet-levend
  NOUN_CLASS: naamwoordklasse
  CLASSIFIER: maatwoord
  FIRST_PERSON: eerste persoon
  SECOND_PERSON: tweede persoon
  THIRD_PERSON: derde persoon
  INCLUSIVE: met jou erbij
  EXCLUSIVE: zonder jou
  SUBJECT: onderwerp
  OBJECT: lijdend voorwerp
  TOPIC: thema
  FOCUS: focus
  EMPHASIS: nadruk
  CONTRAST: tegenstelling
  NOMINATIVE: nominatief
  ACCUSATIVE: accusatief
  GENITIVE: genitief
  DATIVE: datief
  INSTRUMENTAL: instrumentalis
  LOCATIVE: locatief
  PREPOSITIONAL: voorzetselnaamval
  ABLATIVE: ablatief
  VOCATIVE: aanspreekvorm
  PARTITIVE: partitief
  ERGATIVE: ergatief
  OBLIQUE: verbogen vorm
  COMITATIVE: samen met
  ABESSIVE: zonder
  INESSIVE: binnen in
  ELATIVE: uit
  ILLATIVE: naar binnen
  ADESSIVE: op, bij
  ALLATIVE: naar, aan
  SUPERESSIVE: op
  SUBLATIVE: ergens op
  DELATIVE: vanaf, over
  ESSIVE: als
  TRANSLATIVE: worden tot
  TERMINATIVE: tot aan
  POSSESSIVE: bezitsvorm
  CONSTRUCT: verbonden naamwoordsvorm
  EZAFE: bindklinker
  PRESENT: tegenwoordige tijd
  PAST: verleden tijd
  FUTURE: toekomende tijd
  PERFECT: voltooide tijd
  PAST_PERFECT: voltooid verleden tijd
  IMPERFECT: beschrijvende verleden tijd
  AORIST: verhalende verleden tijd
  PROGRESSIVE: aan de gang
  HABITUAL: gewoonte
  PERFECTIVE: afgerond
  IMPERFECTIVE: voortdurend of herhaald
  EXPERIENTIAL: eerdere ervaring
  RESULTATIVE: resultaat
  DURATIVE: blijvende toestand
  CHANGE_OF_STATE: nieuwe situatie
  DIRECTIONAL: richting
  INDICATIVE: aantonende wijs
  SUBJUNCTIVE: aanvoegende wijs
  CONDITIONAL: voorwaardelijke wijs
  IMPERATIVE: gebiedende wijs
  JUSSIVE: jussief
  OPTATIVE: wens
  VOLITIONAL: voornemen
  NECESSITATIVE: noodzaak
  POTENTIAL: kunnen
  EVIDENTIAL: gehoord of afgeleid
  PRESUMPTIVE: vermoeden
  INFINITIVE: infinitief
  SUPINE: supinum
  STEM: stam
  PARTICIPLE: deelwoord
  GERUND: gerundium
  CONVERB: verbindende werkwoordsvorm
  VERBAL_NOUN: handelingsnaamwoord
  ATTRIBUTIVE: bijvoeglijke vorm
  ADVERBIAL: bijwoordelijke vorm
  PASSIVE: lijdende vorm
  CAUSATIVE: laten doen
  REFLEXIVE: zich
  RECIPROCAL: elkaar
  APPLICATIVE: voor iemand gedaan
  ACTOR_VOICE: uitvoerder centraal
  OBJECT_VOICE: voorwerp centraal
  LOCATIVE_VOICE: doel centraal
  COMPARATIVE: vergrotende trap
  SUPERLATIVE: overtreffende trap
  FAMILIAR: informeel
  POLITE: beleefd
  HONORIFIC: eerbiedig
  HUMBLE: bescheiden
  SOFTENER: verzachtend woord
  QUESTION: vraag
  RELATIVE: die, dat
  LINKER: verbindingswoord
  QUOTATIVE: citeerwoord
  NOMINALIZER: maakt een naamwoord
  NEGATIVE: ontkenning
  AUXILIARY: hulpwerkwoord
  COPULA: zijn
  PLACEHOLDER: plaatsvuller
  IMPERSONAL: onpersoonlijk
  PARTICLE: partikel
  PART: ander deel
notes:
  subject-first: Het onderwerp staat meestal vooraan, zodat de luisteraar meteen weet over wie of wat het gaat.
  subject-before-verb: "Het onderwerp staat voor het werkwoord: eerst wie of wat, dan wat die doet."
  subject-after-verb-second: Begint de zin met iets anders, dan blijft het werkwoord op de tweede plaats en komt het onderwerp erachter.
  subject-after-verb: Eerst komt het werkwoord; daarna zegt het onderwerp over wie of wat het gaat.
  subject-after-verb-in-question: In een vraag komt het onderwerp achter het werkwoord, of achter het hulpwerkwoord als dat er is.
  subject-before-complement: Noem eerst de persoon of zaak en zeg dan wat of hoe die is.
  subject-after-complement: Eerst komt de beschrijving, daarna de persoon of zaak waar die over gaat.
  new-subject-last: Een onderwerp dat nieuw is voor de luisteraar, bewaar je voor het eind.
  existing-thing-after-verb: Wil je zeggen dat er iets is, kondig het dan aan met het werkwoord en noem het daarna.
  placeholder-subject: $1 vult de plaats van het onderwerp naast het werkwoord, maar verwijst zelf nergens naar.
  verb-after-subject: "Het werkwoord volgt op het onderwerp: eerst wie of wat, dan wat die doet of is."
  verb-second: In een hoofdzin staat het werkwoord op de tweede plaats, welk zinsdeel er ook vooraan staat.
  verb-last: Het werkwoord sluit de zin af. Wie, wat, waar en wanneer komen er allemaal voor.
  verb-last-after: Na $1 komt het werkwoord pas aan het eind van de bijzin.
  verb-last-in-subclause: In een bijzin gaat het werkwoord naar het eind.
  verb-first: "Het werkwoord staat meestal vooraan: eerst wat er gebeurt, dan wie erbij betrokken is."
  verb-first-no-subject: Het onderwerp wordt hier niet genoemd, dus de zin kan meteen met het werkwoord beginnen.
  verb-first-after-clause: De bijzin neemt de eerste plaats in, dus het werkwoord van de hoofdzin komt er direct na.
  verb-first-in-question: Het werkwoord vooraan geeft aan dat het een vraag is waarop je met ja of nee kunt antwoorden.
  verb-first-in-command: Een opdracht begint met het werkwoord, zodat de ander meteen hoort wat er moet gebeuren.
  verb-after-question-word: Het vragende zinsdeel staat vooraan en het werkwoord komt er direct na.
  verb-after-opener: Het eerste zinsdeel geeft het vertrekpunt; daarna zegt het werkwoord wat er gebeurt.
  verb-after-linker: Het verbindingswoord opent de zin en het werkwoord volgt zoals in een gewone mededeling.
  verb-before-object: Eerst komt het werkwoord, dan de woorden die het aanvullen.
  verb-after-object: De woorden die het werkwoord aanvullen komen eerst; het werkwoord volgt daarna.
  verb-before-clause: Het werkwoord komt eerst en leidt de bijzin in die de gedachte afmaakt.
  verb-before-new-subject: Introduceert een zin iets of iemand, dan komt het werkwoord eerst, als aanloop.
  verb-before-subject-after: Begint de zin met $1, dan komt het werkwoord voor het onderwerp.
  verb-first-in-condition: Het werkwoord vooraan maakt van deze zin een voorwaarde; een voegwoord is niet nodig.
  verb-after-experiencer: Eerst komt degene die iets voelt, nodig heeft of bezit, dan het werkwoord.
  second-verb-last: Alleen het eerste deel van het gezegde staat vooraan in de zin. De rest gaat naar het eind.
  second-verb-follows: Het eerste werkwoord gaat voorop; het deel dat de betekenis aanvult komt erna.
  helper-before-verb: Het hulpwerkwoord staat voor het werkwoord dat de handeling noemt.
  helper-after-verb: Eerst komt de handeling. Het hulpwerkwoord volgt en voegt tijd, vermogen, noodzaak of houding toe.
  main-verb-before-helper: Het werkwoord dat de handeling noemt staat voor het hulpwerkwoord.
  verbs-together: De delen van het gezegde staan naast elkaar en vormen één geheel.
  verbs-in-time-order: "Werkwoorden op een rij volgen de gebeurtenissen: wat het eerst gebeurt, zeg je het eerst."
  result-after-verb: Eerst komt de handeling, dan het woord voor het resultaat of de richting.
  object-after-verb: "Het voorwerp volgt op het werkwoord: eerst de handeling, dan wie of wat die ondergaat."
  object-before-verb: "Het voorwerp staat voor het werkwoord: eerst wie of wat de handeling ondergaat, dan de handeling zelf."
  object-between-verbs: De twee delen van het gezegde vormen een tang en het voorwerp staat daartussen.
  object-after-subject: Wie handelt, wordt meestal eerder genoemd dan wie of wat de handeling ondergaat.
  object-after-receiver: Zeg eerst wie iets krijgt en dan wat die krijgt.
  object-before-receiver: Noem eerst wat er gegeven wordt en dan naar wie of wat het gaat.
  object-before-verb-with: $1 haalt het voorwerp naar voren; daarna zegt het werkwoord wat ermee gebeurt.
  receiver-before-object: De ontvanger komt voor datgene wat gegeven, getoond of verteld wordt.
  receiver-after-object: Noem eerst de zaak en dan degene naar wie die gaat.
  receiver-after-verb: Degene op wie de handeling gericht is, staat na het werkwoord.
  receiver-before-verb: Degene op wie de handeling gericht is, staat voor het werkwoord.
  pronoun-before-verb: Een kort voornaamwoord zonder klemtoon staat voor het werkwoord, ook waar een zelfstandig naamwoord erna zou komen.
  pronoun-attached-after-verb: Bij deze werkwoordsvorm komt een kort voornaamwoord na het werkwoord en sluit het daarbij aan.
  pronoun-early: Een kort voornaamwoord verwijst naar iets bekends en staat daarom vroeg in de zin, voor de nieuwe informatie.
  clitic-second: Korte woorden zonder klemtoon kunnen geen zin openen. Ze staan direct na het eerste woord of zinsdeel.
  clitic-cluster: Korte woorden zonder klemtoon leunen op het woord ervoor en staan in een vaste volgorde.
  complement-after-verb: Wat iets of iemand is of wordt, staat na het werkwoord.
  complement-before-verb: Wat iets of iemand is of wordt, staat voor het werkwoord.
  complement-after-subject: De beschrijving volgt op de persoon of zaak waar ze over gaat.
  complement-first: De beschrijving staat vooraan, want daar is het de spreker vooral om te doen.
  complement-after-object: Noem eerst het voorwerp en dan wat het is of wordt, of hoe het heet.
  topic-first: De zin noemt eerst waar het over gaat en zegt daar dan iets over.
  topic-before-comment: Het thema komt voor wat erover gezegd wordt, ook als andere woorden eerst de situatie schetsen.
  subject-after-topic: Het thema geeft het kader; daarna noemt het onderwerp om wie of wat het daarbinnen gaat.
  focus-before-verb: Vlak voor het werkwoord staat de nieuwe of belangrijkste informatie.
  verb-after-focus: Het werkwoord komt direct na de woorden met de meeste nadruk.
  focus-last: Wat al bekend is, komt vroeg; wat nieuw of belangrijk is, bewaar je voor het eind.
  emphasis-first: Een zinsdeel dat naar voren wordt gehaald, krijgt nadruk of komt tegenover iets anders te staan.
  experiencer-first: Wie iets voelt, nodig heeft of bezit, staat vooraan, al is die niet het onderwerp.
  experiencer-before-verb: De betrokkene komt voor het woord dat zegt wat die voelt, nodig heeft of bezit.
  experiencer-after-verb: Eerst komt het gevoel, de behoefte of de toestand, dan degene om wie het gaat.
  thing-after-experiencer: Eerst komt de persoon, dan wat die bezit, leuk vindt of nodig heeft.
  doer-after-verb: Wie de handeling uitvoert, staat na het werkwoord, ook als de zin over iets anders gaat.
  doer-before-verb: Wie de handeling uitvoert, staat voor het werkwoord, ook zonder het onderwerp te zijn.
  time-first: Een tijdsbepaling kan de zin openen en geeft dan het kader voor alles wat volgt.
  time-before-verb: Noem eerst de tijd en zeg dan wat er gebeurt of hoe het is.
  time-after-verb: De tijd staat na het werkwoord, tenzij je die naar voren haalt om de situatie te schetsen.
  time-after-subject: De tijd komt vroeg, direct na de persoon of zaak waar de zin over gaat.
  time-before-place: Staan ze allebei in de zin, dan komt de tijd meestal voor de plaats.
  frequency-before-verb: Korte woorden die zeggen hoe vaak iets gebeurt, of dat het al zover is, staan voor het hoofdwerkwoord.
  frequency-after-verb: Korte woorden die zeggen hoe vaak iets gebeurt, of dat het al zover is, staan na de persoonsvorm.
  duration-after-verb: Hoelang of hoe vaak iets gebeurt, zeg je na het werkwoord.
  place-first: Een plaats kan de zin openen, als decor voor wat daar is of gebeurt.
  place-after-verb: "Eerst komt het werkwoord, dan de plaats: waar, waarheen of waarvandaan."
  place-before-verb: Waar, waarheen of waarvandaan zeg je voor het werkwoord.
  place-before-time: "De plaats komt meestal voor de tijd: eerst waar, dan wanneer."
  place-after-subject: Noem eerst de persoon of zaak en zeg dan waar.
  destination-after-verb: De plaats waar iets of iemand terechtkomt, volgt op het werkwoord, als uitkomst van de handeling.
  manner-after-verb: Noem eerst de handeling en dan hoe, waarom, hoeveel of met wie.
  manner-before-verb: Hoe, waarom, hoeveel of met wie zeg je voor het werkwoord.
  manner-after-object: Het werkwoord en het voorwerp blijven bij elkaar; de omstandigheden komen daarna.
  manner-after-subject: Het werkwoord is weggelaten, dus de woorden die zeggen hoe, volgen direct op het onderwerp.
  manner-first: Een oorzaak of omstandigheid kan de zin openen, als achtergrond bij wat volgt.
  detail-before-description: Woorden die een eigenschap meten of inperken, staan ervoor.
  detail-after-description: Noem eerst de eigenschap en dan de woorden die haar meten of inperken.
  detail-between-verbs: Bijzonderheden over de handeling staan tussen de twee delen van het gezegde.
  coverb-before-verb: Het zinsdeel met $1 is een voorbereiding en staat daarom voor de eigenlijke handeling of beschrijving.
  standard-before-adjective: Noem eerst waarmee je vergelijkt en dan de eigenschap.
  standard-after-adjective: Noem eerst de eigenschap en dan waarmee je vergelijkt.
  comparison-first: Veranderen twee dingen samen, dan begint elke helft met de woorden die meer of minder uitdrukken.
  long-phrase-last: Een lang zinsdeel of een toevoeging kan achteraan staan, zodat de kern van de zin bij elkaar blijft.
  question-word-first: Het vraagwoord staat vooraan, zodat de luisteraar meteen weet wat er gevraagd wordt.
  question-word-in-place: Het vraagwoord gaat niet naar voren. Het staat waar het antwoord zou staan.
  question-word-before-verb: Het vraagwoord staat vlak voor het werkwoord, waar de meeste nadruk valt.
  question-particle-first: $1 opent de zin en maakt er een vraag van.
  question-particle-last: $1 aan het eind geeft een vraag aan. De andere woorden houden hun gewone volgorde.
  question-particle-after-focus: $1 maakt een vraag en staat direct na het woord waar de vraag over gaat.
  negation-before-verb: De ontkenning staat voor het werkwoord dat ontkend wordt.
  negation-after-verb: De ontkenning staat na de persoonsvorm.
  negation-before-verb-in-subclause: In een bijzin staat de ontkenning voor het werkwoord.
  negation-before-denied: De ontkenning staat vlak voor het deel dat ontkend wordt.
  negation-after-denied: Noem eerst de zaak of eigenschap en zet de ontkenning erachter.
  negation-first: De ontkenning opent de zin en geldt voor wat volgt.
  negation-last: De ontkenning staat aan het eind en geldt voor wat eraan voorafgaat.
  verb-after-negation: De ontkenning gaat voorop en het ontkende werkwoord volgt.
  adverb-before-verb: Een kort woord dat de uitspraak inperkt of kleurt, staat voor de handeling of beschrijving.
  adverb-after-verb: Een kort woord dat de uitspraak inperkt of kleurt, staat na de persoonsvorm.
  comment-first: Een woord dat zegt wat de spreker van de hele uitspraak vindt, kan vooraan staan.
  particle-first: $1 opent de zin en geeft aan wat voor boodschap er komt.
  particle-second: $1 kan geen zin openen. Het volgt op het eerste woord of zinsdeel.
  particle-last: $1 staat aan het eind en kleurt alles wat eraan voorafgaat.
  particle-before-focus: $1 staat vlak voor de woorden die het benadrukt. Op een andere plaats verandert de betekenis.
  particle-after-focus: $1 staat direct na de woorden die het benadrukt. Op een andere plaats verandert de betekenis.
  marker-before-verb: $1 staat voor het werkwoord en geeft aan wanneer de handeling plaatsvindt of hoe ver die gevorderd is.
  marker-after-verb: $1 staat na het werkwoord en geeft aan of de handeling af is, bezig is of nog moet komen.
  response-first: Een groet, reactie of kort antwoord komt eerst en staat los van de zin die volgt.
  address-first: Door iemand eerst aan te spreken trek je de aandacht. De naam staat los van de zin zelf.
  address-last: De naam van de aangesprokene kan achteraan staan, als de boodschap compleet is.
  courtesy-before-verb: Het beleefdheidswoord staat voor het werkwoord en verzacht het verzoek van meet af aan.
  courtesy-last: Een beleefdheidswoord aan het eind maakt de hele zin beleefd.
  tag-last: Een korte vraag aan het eind nodigt de ander uit om in te stemmen.
  aside-after-phrase: Een terloopse opmerking volgt op de woorden waar ze bij hoort. Ook zonder die opmerking is de zin compleet.
  fragment-alone: Voor een kort antwoord of een uitroep is geen hele zin nodig. De rest blijkt uit de situatie.
  linker-first: Het verbindingswoord opent de zin en laat zien hoe die met de rest samenhangt.
  linker-last: Het verbindingswoord sluit de bijzin af en koppelt die in zijn geheel aan de rest.
  linker-between-clauses: Dit woord staat tussen twee gelijkwaardige zinnen en verbindt ze. Elke zin houdt zijn eigen volgorde.
  linker-opens-sentence: Een verbindingswoord aan het begin koppelt deze zin aan wat er eerder gezegd is.
  linker-after-subject: Dit verbindingswoord staat binnen de zin, na de persoon of zaak waar het over gaat.
  linker-after-verb: Dit verbindingswoord staat niet vooraan, maar na het werkwoord.
  linker-before-verb: Dit verbindingswoord staat voor de handeling of beschrijving die het inleidt.
  linker-takes-first-place: $1 neemt de eerste plaats in, dus het werkwoord komt er direct na.
  correlative-opens-main: $1 grijpt terug op de zin ervoor en leidt in wat daaruit volgt.
  relative-word-first: Het woord dat naar het naamwoord terugwijst, opent de betrekkelijke bijzin, welke functie het daar ook heeft.
  opener-first: $1 opent de bijzin, welke functie het daar ook heeft, en neemt de woorden mee die erbij horen.
  relative-after-noun: Noem eerst de persoon of zaak. Daarna volgt de bijzin die er iets over zegt.
  relative-before-noun: Eerst komt de hele beschrijvende bijzin, dan het naamwoord waar die bij hoort.
  clause-before-main: De bijzin met de achtergrond komt eerst en leidt naar de hoofdzaak toe.
  clause-after-main: Eerst komt de hoofdzaak; deze bijzin volgt als uitleg of aanvulling.
  content-before-verb: Wat iemand zegt, denkt of wil, komt eerst; daarna volgt het werkwoord dat het meldt.
  content-after-verb: Wat iemand zegt, denkt of wil, staat na het werkwoord dat het inleidt.
  quotative-after-quote: $1 sluit de weergegeven woorden of gedachten af, als een uitgesproken aanhalingsteken.
  converb-before-main: Dit werkwoord sluit de bijzin af in een verbindende vorm, die aangeeft dat de hoofdhandeling nog komt.
  infinitive-last: De infinitief sluit de groep af, na alle woorden die erbij horen.
  infinitive-first: Deze werkwoordsvorm heeft geen eigen onderwerp nodig. Hij opent de groep en de bijzonderheden volgen.
  reporting-verb-after-quote: Na een citaat komt eerst het werkwoord van zeggen en dan de spreker.
  subject-after-particle: Direct na $1 kan geen werkwoord staan. Eerst komt het onderwerp, als naamwoord of als aangehecht voornaamwoord.
  adjective-before-noun: Een bijvoeglijk naamwoord staat voor het zelfstandig naamwoord.
  adjective-after-noun: Eerst komt het zelfstandig naamwoord, dan het woord dat er iets over zegt.
  word-before-noun: $1 staat voor het zelfstandig naamwoord waar het bij hoort.
  word-after-noun: $1 staat na het zelfstandig naamwoord waar het bij hoort.
  word-before-word: Gebruik je ze samen, dan komt $1 voor $2.
  owner-before-thing: Eerst komt de bezitter, dan het bezit.
  owner-after-thing: Eerst komt de zaak, dan van wie die is.
  definite-known: $1 geeft aan dat de luisteraar weet welke persoon of zaak bedoeld is.
  indefinite-new: $1 introduceert een persoon of zaak die de luisteraar nog niet kent.
  definite-ending: Niet een los woord maar een uitgang geeft aan dat het om iets bepaalds en bekends gaat.
  definite-for-general: Een naamwoord dat een hele soort of een algemeen begrip aanduidt, krijgt de bepaalde vorm.
  definite-repeated: Is het zelfstandig naamwoord bepaald, dan krijgt het bijvoeglijk naamwoord ook de bepaalde vorm.
  no-article: Een naamwoord krijgt geen lidwoord als het een rol, stof of soort aanduidt en niet één bepaald ding.
  partitive-amount: $1 duidt een onbepaalde hoeveelheid van iets aan, niet het geheel.
  article-agrees: Het lidwoord past zich aan het zelfstandig naamwoord aan.
  adjective-agrees: Een bijvoeglijk naamwoord past zich aan de persoon of zaak aan die het beschrijft.
  adjective-ending-after: De uitgang van een bijvoeglijk naamwoord hangt af van wat ervoor staat, hier $1.
  adjective-is-verb: Een bijvoeglijk naamwoord kan zelf als werkwoord dienen en heeft dus geen koppelwerkwoord nodig.
  word-agrees-with: $1 richt zich naar $2 en verandert met dat woord mee.
  noun-gender: Het geslacht van $1 is $2, en de woorden die erbij horen richten zich daarnaar.
  noun-class-agrees: Het naamwoord $1 hoort bij een klasse; woorden die ernaar verwijzen krijgen het kenmerk van die klasse.
  things-plural-as-singular: Bij een meervoud dat geen mensen maar dingen aanduidt, blijven de bijbehorende woorden in het enkelvoud.
  plural-form: Het gaat om meer dan één, dus het woord staat in het meervoud.
  plural-with: $1 geeft aan dat het om meer dan één gaat.
  word-never-changes: In dit gebruik houdt $1 altijd dezelfde vorm en past het zich niet aan andere woorden aan.
  doubling: Een woord twee keer zeggen kan afwisseling of herhaling uitdrukken, of de betekenis versterken of afzwakken.
  singular-after-number: Een getal of hoeveelheid zegt al hoeveel het er zijn, dus het naamwoord blijft in het enkelvoud.
  number-takes-form: "Bij $1 krijgt wat je telt of meet deze vorm: $2."
  dual-for-two: Voor precies twee personen of dingen bestaat een eigen vorm, naast het meervoud.
  classifier-needed: Om iets te tellen of aan te wijzen voeg je een maatwoord toe, zoals $1.
  classifier-for-noun: "Elk soort ding heeft een eigen maatwoord: $1 hoort bij $2."
  preposition-takes-case: "Na $1 krijgen het naamwoord en de woorden die erbij horen deze vorm: $2."
  postposition-takes-case: "$1 staat na het naamwoord, en dat naamwoord krijgt deze vorm: $2."
  verb-takes-case: "De persoon of zaak die $1 aanvult, krijgt deze vorm: $2. Leer ze samen."
  subject-case: "Het onderwerp is overal in de zin te herkennen aan deze vorm: $1."
  object-case: "Wie of wat de handeling ondergaat, krijgt deze vorm: $1."
  receiver-case: "Degene aan wie iets gegeven, getoond of verteld wordt, krijgt deze vorm: $1."
  owner-case: "De persoon of zaak waar iets bij hoort, krijgt deze vorm: $1."
  experiencer-case: "Wie iets voelt, nodig heeft of bezit, krijgt deze vorm: $1."
  complement-case: "Wat iemand is of wordt, krijgt bij dit werkwoord deze vorm: $1."
  location-case: "Om te zeggen waar iets is of gebeurt, gebruik je deze vorm: $1."
  destination-case: "Om te zeggen waar een beweging heen gaat, gebruik je deze vorm: $1."
  source-case: "Om te zeggen waar iets begint of vandaan komt, gebruik je deze vorm: $1."
  means-case: "Het hulpmiddel, vervoermiddel of gezelschap waarmee je iets doet, krijgt deze vorm: $1."
  time-case: "Zo'n tijdsbepaling krijgt deze vorm: $1."
  negation-case: "In een ontkennende zin krijgt wat ontbreekt of ontkend wordt deze vorm: $1."
  address-form: Een naam of titel krijgt een aparte vorm als je iemand roept of aanspreekt.
  specific-object-marked: Een lijdend voorwerp wordt gemarkeerd als het om iets bepaalds gaat, en niet als het niet uitmaakt welk.
  animate-object: Een mens of dier wordt als lijdend voorwerp anders gemarkeerd dan een ding.
  whole-or-partial-object: De vorm van het voorwerp laat zien of de handeling het geheel betreft, of gedeeltelijk of onvoltooid is.
  ergative-doer: Bij zo'n werkwoord krijgt de uitvoerder van een afgeronde handeling een aparte markering.
  topic-marker: $1 geeft aan waar de zin over gaat. De rest zegt daar iets over.
  subject-marker: "$1 markeert het onderwerp: wie of wat handelt, er is of beschreven wordt."
  object-marker: "$1 markeert het lijdend voorwerp: wie of wat de handeling ondergaat."
  receiver-marker: $1 geeft aan naar wie iets gaat of voor wie iets gedaan wordt.
  place-marker: $1 geeft aan waar iets of iemand is.
  action-place-marker: $1 geeft aan waar een handeling plaatsvindt, niet waar iets zich alleen maar bevindt.
  destination-marker: $1 geeft aan waar een beweging heen gaat.
  source-marker: $1 geeft aan waar iets begint of vandaan komt.
  time-marker: $1 geeft aan wanneer iets gebeurt.
  means-marker: $1 geeft het hulpmiddel, het vervoermiddel of de werkwijze aan.
  position-noun: $1 noemt een positie en zegt samen met een naamwoord waar iets precies is.
  modifier-linker: $1 koppelt een beschrijving aan het woord waar die bij hoort.
  possession-with: $1 verbindt de bezitter met het bezit.
  possessive-ending: Een uitgang aan het bezit laat zien van wie het is.
  possessive-agrees: Het bezittelijk voornaamwoord richt zich naar het bezit.
  own-possessive: Is de bezitter het onderwerp van dezelfde zin, dan gebruik je $1.
  ezafe-link: Een bindklinker koppelt het naamwoord aan de beschrijving of bezitter die erop volgt.
  construct-state: "Twee naamwoorden vormen een keten: eerst het bezit, dan de bezitter. Alleen het laatste kan een lidwoord krijgen."
  pronoun-in-word: Het voornaamwoord staat hier niet los, maar zit in een ander woord.
  pronoun-repeats-noun: $1 verwijst naar een persoon of zaak die ook elders in de zin genoemd wordt. In deze constructie gebruik je beide.
  reflexive-verb: In deze betekenis hoort $1 bij het werkwoord; het wijst terug naar het onderwerp.
  inclusive-we: "Beide duiden de groep van de spreker aan: bij $1 hoort de luisteraar erbij, bij $2 niet."
  verb-agrees: Het werkwoord past zich aan het onderwerp aan.
  verb-agrees-gender: Deze werkwoordsvorm laat ook het geslacht van het onderwerp zien.
  verb-agrees-with-object: In deze constructie richt het werkwoord zich naar wat de handeling ondergaat, niet naar de uitvoerder.
  verb-form-after: "Na $1 krijgt het werkwoord deze vorm: $2."
  verb-form-before: "Voor $1 krijgt het werkwoord deze vorm: $2."
  plain-verb-with: Het werkwoord bij $1 houdt zijn basisvorm; er komt niets bij.
  one-verb-changes: Maar één werkwoord van de groep geeft persoon en tijd aan. Het andere houdt een vaste vorm.
  verb-linker: $1 verbindt een werkwoord met het woord waar het van afhangt.
  auxiliary-forms-tense: "Het hulpwerkwoord $1 maakt samen met het hoofdwerkwoord deze vorm: $2."
  auxiliary-choice: "Elk werkwoord heeft zijn eigen hulpwerkwoord voor het verleden: bij $1 hoort $2."
  helper-carries-tense: Vragen en ontkenningen hebben het hulpwerkwoord $1 nodig, dat in plaats van het hoofdwerkwoord de tijd aangeeft.
  negative-verb: "$1 is een ontkennend werkwoord: werkwoord en ontkenning in één."
  negative-in-verb: De ontkenning zit in het werkwoord, dus een apart woord is niet nodig.
  negative-concord: $1 alleen is geen volledige ontkenning. Ook het werkwoord moet ontkend worden.
  single-negative: $1 maakt de zin al ontkennend, dus er komt geen tweede ontkenning bij.
  split-verb: $1 is één werkwoord in twee delen, die in de zin los van elkaar kunnen staan.
  light-verb: $1 vormt samen met een ander woord één werkwoord. Dat andere woord draagt de betekenis.
  compound-verb-nuance: Na een ander werkwoord verliest $1 zijn eigen betekenis en geeft het voltooiing, richting of de begunstigde aan.
  perfective-for-whole: Deze werkwoordsvorm stelt de handeling voor als één afgerond geheel.
  imperfective-for-ongoing: Deze werkwoordsvorm stelt de handeling voor als voortdurend of herhaald, zonder naar het einde te kijken.
  perfect-for-result: Deze vorm kijkt terug op iets wat gebeurd is en nu nog van belang is.
  present-for-habit: Deze werkwoordsvorm zegt wat er regelmatig gebeurt of in het algemeen geldt.
  present-for-future: De tegenwoordige tijd dient ook voor de toekomst, als de rest van de zin de tijd duidelijk maakt.
  present-for-continuing: Wat eerder begon en nog steeds bezig is, staat in de tegenwoordige tijd.
  perfect-for-continuing: Wat eerder begon en nog steeds bezig is, staat in de voltooide tijd en niet in de tegenwoordige.
  tense-matches-time: De werkwoordstijd moet passen bij de tijd die de rest van de zin aangeeft.
  new-situation: "$1 geeft aan dat de situatie veranderd is: het is nu anders dan eerst."
  lasting-state: $1 geeft een toestand aan die voortduurt na de handeling waardoor die ontstond.
  subjunctive-for-unreal: Het werkwoord krijgt een aparte vorm voor wat geen feit is, maar een wens, twijfel of voorstelling.
  hearsay-form: Deze werkwoordsvorm geeft aan dat de spreker het niet zelf zag, maar hoorde of afleidde.
  linking-verb-form: De vorm $1 koppelt deze handeling aan het volgende werkwoord, dat voor beide de tijd aangeeft.
  motion-verb-kind: Werkwoorden van beweging verschillen naar hoe je reist, en naar één tocht of meerdere. Hier is $1 nodig.
  actor-voice: Deze werkwoordsvorm stelt de uitvoerder van de handeling centraal.
  object-voice: Deze werkwoordsvorm stelt centraal wie of wat de handeling ondergaat.
  transitive-pair: $1 gebruik je als iets vanzelf gebeurt, $2 als iemand het laat gebeuren.
  be-for-identity: $1 zegt wie of wat iets of iemand is.
  be-for-state: $1 zegt niet wat iets of iemand is, maar hoe of waar.
  animate-or-thing: Gebruik $1 voor levende wezens en $2 voor dingen.
  vowel-harmony: De klinker van een uitgang of partikel past zich aan de klinkers ervoor aan.
  form-by-next-sound: De vorm $1 past bij de eerste klank van het volgende woord.
  form-by-previous-sound: De vorm $1 past bij de klank die eraan voorafgaat.
  stem-changes: Bij $1 verandert niet alleen de uitgang maar ook de stam, dus leer de vormen een voor een.
  contraction: Komen $1 en $2 naast elkaar, dan smelten ze samen tot één woord.
  polite-you: Met $1 spreek je iemand beleefd aan, zoals een onbekende of een ouder iemand.
  polite-ending: $1 drukt beleefdheid tegenover de luisteraar uit, zonder de betekenis te veranderen.
  honorific-form: $1 toont respect voor degene over wie je spreekt. Gebruik het niet voor jezelf.
  humble-form: Met $1 spreek je bescheiden over jezelf of je eigen groep, en zo eer je de ander.
  kin-term-as-pronoun: Je duidt mensen aan met een woord dat bij hun leeftijd en jullie relatie past, hier $1.
  subject-in-verb: De werkwoordsvorm laat al zien wie bedoeld is; een voornaamwoord als onderwerp dient alleen voor nadruk.
  left-unsaid: Wie of wat uit de situatie blijkt, wordt niet genoemd.
  no-verb-be: Een koppelwerkwoord is hier niet nodig. De twee delen naast elkaar vormen al een zin.
  time-from-context: Het werkwoord heeft geen tijden. Wanneer iets gebeurt, blijkt uit tijdsbepalingen of uit de situatie.
  impersonal-no-subject: Deze zin beschrijft een situatie waarin niemand handelt en heeft daarom geen onderwerp.
  no-linker-needed: De zinnen staan gewoon naast elkaar. Het verband blijkt uit de volgorde en de betekenis.
  verb-singular-before-subject: Een werkwoord dat voor zijn onderwerp staat, blijft altijd in het enkelvoud. Het richt zich alleen naar het geslacht.
  number-opposite-gender: De getallen drie tot en met tien krijgen de vrouwelijke uitgang bij een mannelijk naamwoord, en verliezen die bij een vrouwelijk.
  subjunctive-for-future: Na $1 staat wat nog moet gebeuren in de aanvoegende wijs, niet in de gewone tegenwoordige of toekomende tijd.
  form-of-word: "$1 heeft voor dit gebruik een eigen vorm: $2."
  person-ending-on: De uitgang die aangeeft wie bedoeld is, komt hier aan $1.
  subject-as-owner: In zo'n bijzin wordt het onderwerp als bezitter gemarkeerd en krijgt het werkwoord de bijbehorende bezitsuitgang.
  neutral-degree-word: Een los bijvoeglijk naamwoord klinkt als een vergelijking. $1 maakt er een gewone mededeling van en hoeft geen versterking te zijn.
  sums-up-before-verb: $1 vat alle eerder genoemde personen, dingen of gevallen samen en staat voor het werkwoord.
  result-reachable: Tussen een handeling en het resultaat geeft $1 aan of dat resultaat haalbaar is.
  word-needed: Zonder $1 is deze constructie niet compleet.
  word-not-needed: De andere woorden zeggen het al, dus $1 is een woord te veel.
  fixed-pair: "$1 en $2 vormen een paar: het een vraagt om het ander."
  fixed-expression: $1 is een vaste uitdrukking. Leer die als geheel, zonder de woorden of de volgorde te veranderen.
  verb-takes-preposition: Bij $1 wordt de aanvulling verbonden met $2. Leer ze samen.
  verb-takes-direct-object: Bij $1 staat het voorwerp er direct bij, zonder verbindend woord ertussen.
  word-for-this-sense: Voor deze betekenis heb je $1 nodig. Het vergelijkbare $2 gebruik je in andere gevallen.
  form-needed: "Deze constructie vraagt om deze vorm: $1."
  form-matches-speaker: Dit woord hangt af van wie er spreekt, bijvoorbeeld een man of een vrouw.
  form-matches-listener: "De vorm moet passen bij wie je aanspreekt: het geslacht, het aantal en hoe goed je elkaar kent."
  negation-with: $1 maakt zo'n zin ontkennend.
  negation-around-verb: "De ontkenning heeft twee delen: $1 staat voor het werkwoord en $2 erna."
  question-with: Met $1 maak je van een mededeling een vraag waarop ja of nee het antwoord is.
  question-by-intonation: Een vraag kan de volgorde van een mededeling houden. Je merkt het alleen aan de toon of het vraagteken.
  question-by-alternatives: Stel de vraag door de bevestiging en de ontkenning samen te noemen, zoals in $1.
  have-with: "$1 zegt dat iemand iets heeft: de bezitter is het onderwerp en het bezit het lijdend voorwerp."
  have-as-existence: Bezit druk je uit door met $1 te zeggen dat iets er bij of voor de bezitter is.
  existence-with: $1 zegt dat iets bestaat of ergens is.
  absence-with: $1 zegt dat iets er niet is of dat iemand het niet heeft.
  like-with: Bij $1 is degene die ergens van houdt het onderwerp, en waar die van houdt het voorwerp.
  liked-thing-is-subject: Bij $1 is het onderwerp datgene wat bevalt of gewenst is, niet degene die dat zo voelt.
  want-with: $1 zegt wat iemand wil hebben of doen.
  command-form: Gebruik de gebiedende wijs om te zeggen wat iemand moet doen. De aangesprokene hoef je niet te noemen.
  negative-command-with: Gebruik $1 om te zeggen dat iemand iets niet moet doen.
  suggestion-with: Met $1 stel je voor om samen iets te doen.
  ability-with: $1 zegt dat iemand iets kan.
  skill-or-possibility: $1 gebruik je voor een aangeleerde vaardigheid, $2 voor wat de omstandigheden toelaten.
  past-with: $1 geeft aan dat de handeling al heeft plaatsgevonden.
  past-negation-with: Gebruik $1 om te zeggen dat iets niet gebeurd is.
  future-with: $1 geeft aan dat de handeling nog moet komen.
  plan-with: $1 stelt een handeling voor als iets wat iemand van plan is.
  progressive-with: $1 geeft aan dat de handeling op dat moment aan de gang is.
  simple-form-for-progress: De gewone werkwoordsvorm dient ook voor wat aan de gang is. Een tijdsbepaling kan dat verduidelijken.
  adverb-with: $1 maakt van een eigenschap een manier waarop je iets doet.
  comparative-with: $1 geeft aan dat de een meer van een eigenschap heeft dan de ander.
  than-with: $1 geeft aan waarmee iets vergeleken wordt.
  superlative-with: $1 wijst aan wie of wat het meest van een eigenschap heeft.
  equality-with: $1 zegt dat twee personen of dingen een eigenschap in dezelfde mate hebben.
  necessity-with: $1 zegt dat iets moet gebeuren.
  advice-with: $1 stelt een handeling voor als een goed idee, niet als een plicht.
  reason-with: $1 geeft de reden aan. Het andere deel zegt wat daarmee verklaard wordt.
  contrast-with: $1 verbindt twee gedachten als de tweede ingaat tegen wat de eerste doet verwachten.
  consequence-with: $1 leidt van een feit naar het gevolg ervan.
  request-with: $1 maakt van een bevel een beleefd verzoek.
  experience-with: Met $1 gaat het erom of iets ooit in iemands leven gebeurd is.
  already-with: $1 zegt dat iets inmiddels gebeurd is, misschien eerder dan verwacht.
  still-with: $1 zegt dat een situatie onveranderd voortduurt.
  not-yet-with: $1 gebruik je als iets tot nu toe niet gebeurd is, maar nog wel verwacht wordt.
  that-clause-with: $1 maakt van een hele zin datgene wat iemand zegt, denkt of weet.
  when-with: $1 maakt van de ene gebeurtenis het moment waarop de andere plaatsvindt.
  relative-with: $1 koppelt een beschrijvende bijzin aan een naamwoord en maakt duidelijk wie of wat bedoeld is.
  relative-word-form: Het betrekkelijk voornaamwoord richt zich naar het naamwoord, maar de naamval hangt af van de functie in de bijzin.
  relative-by-verb-form: Met de werkwoordsvorm $1 kan een hele zin een naamwoord beschrijven, zonder betrekkelijk voornaamwoord.
  relative-correlative: $1 opent een beschrijvende bijzin en $2 wijst daar in de hoofdzin naar terug.
  condition-with: $1 geeft een voorwaarde aan die echt vervuld kan worden. De andere zin noemt het gevolg.
  unless-with: $1 noemt het enige geval waarin de hoofdzin niet opgaat.
  as-long-as-with: $1 zegt dat het een geldt zolang het ander geldt.
  background-and-event: $1 geeft aan wat er aan de gang was, en $2 wat er intussen gebeurde.
  before-with: "$1 markeert de latere handeling: wat de hoofdzin noemt, gebeurt eerder."
  after-with: $1 markeert de handeling die het eerst af is. Wat de hoofdzin noemt, gebeurt daarna.
  purpose-with: "$1 geeft aan waar de handeling voor dient: het doel dat iemand wil bereiken."
  purpose-for-other-with: "$1 geeft een doel met een eigen onderwerp aan: iemand doet iets zodat iets anders kan gebeuren."
  reported-tense-shifts: Als je vertelt wat er eerder gezegd is, schuift het werkwoord een stap terug in de tijd.
  reported-tense-stays: Weergegeven woorden houden de tijd die de spreker zelf gebruikte.
  indirect-question-with: $1 markeert een vraag die in een andere zin is opgenomen.
  indirect-question-order: Een vraag binnen een andere zin heeft de volgorde van een bijzin, niet die van een directe vraag.
  ask-someone-with: $1 markeert de handeling die aan een ander gevraagd of opgedragen wordt.
  duration-with: $1 geeft aan hoelang iets duurt.
  since-with: $1 rekent de tijd vanaf het begin van iets tot nu.
  past-habit-with: $1 vertelt wat er vroeger regelmatig gebeurde, en nu misschien niet meer.
  start-stop-with: $1 zegt van een handeling dat die begint, doorgaat of ophoudt.
  become-with: $1 geeft de overgang naar een nieuwe toestand aan.
  passive-with: Met $1 gaat de zin over wat er met iets of iemand gedaan wordt. De uitvoerder kan ongenoemd blijven.
  agent-with: $1 geeft in een lijdende zin aan wie de handeling uitvoert.
  people-in-general-with: $1 gaat over wat mensen in het algemeen doen, zonder iemand te noemen.
  possibility-with: $1 stelt iets voor als mogelijk, niet als zeker.
  deduction-with: $1 markeert een conclusie die de spreker uit aanwijzingen trekt.
  seeming-with: $1 geeft een indruk weer, zonder te beweren dat het een feit is.
  too-much-with: $1 zegt dat iets de juiste maat overschrijdt.
  enough-with: $1 zegt dat iets de benodigde maat haalt.
  although-with: $1 geeft een feit toe, terwijl de hoofdzin toch geldt.
  unreal-condition-with: $1 markeert een voorwaarde die je je alleen voorstelt; in werkelijkheid is het anders.
  unreal-result-with: $1 geeft aan wat er zou gebeuren als het anders was.
  past-form-for-unreal: De verleden tijd duidt hier niet op vroeger, maar op afstand tot de werkelijkheid.
  wish-with: $1 drukt de wens uit dat iets anders was dan het is.
  unreal-past-with: Met $1 stel je je een verleden voor dat er niet geweest is en dat niet meer te veranderen valt.
  should-have-with: $1 kijkt terug op wat juist zou zijn geweest, en laat merken dat het anders liep.
  have-done-with: $1 geeft aan dat het onderwerp het werk regelt en dat een ander het doet.
  causative-with: $1 geeft aan dat iets of iemand een ander iets laat doen.
  permission-with: $1 geeft aan dat iemand iets mag.
  degree-result-with: $1 verbindt een hoge mate van iets met het gevolg daarvan.
  the-more-with: $1 markeert de ene verandering en $2 de andere, die er gelijk mee opgaat.
  in-step-with: $1 geeft aan dat het een met het ander mee verandert.
  earlier-past-with: $1 geeft aan dat dit al gebeurd was voor een ander moment in het verleden.
  as-soon-as-with: $1 geeft aan dat de ene gebeurtenis direct op de andere volgt.
  until-with: $1 geeft aan tot welk moment iets doorgaat.
  empty-negative: Bij $1 krijgt het werkwoord een ontkenning die bij de constructie hoort en niets ontkent.
  not-only-with: $1 zegt dat het eerste nog niet alles is, en $2 voegt er iets aan toe.
  either-or-with: $1 noemt mogelijkheden waarvan er één moet gelden.
  neither-nor-with: Met $1 sluit je de genoemde mogelijkheden een voor een uit.
  whose-with: $1 beschrijft een persoon of zaak aan de hand van iets wat erbij hoort.
  where-clause-with: $1 beschrijft een plaats aan de hand van wat daar gebeurt.
  extra-information: Dit deel voegt terloops iets toe. Het is niet nodig om te weten wie of wat bedoeld is.
  instead-with: $1 geeft aan wat plaatsmaakt voor iets anders.
  without-doing-with: $1 markeert een handeling die uitblijft terwijl de hoofdhandeling wel plaatsvindt.
  preference-with: $1 weegt twee mogelijkheden af en laat zien welke de voorkeur heeft.
  hearsay-with: Met $1 geef je door wat men zegt of denkt, zonder ervoor in te staan.
  demand-takes-form: "Wat aangeraden of geëist wordt, is nog geen feit. Daarom krijgt het werkwoord deze vorm: $1."
  whereas-with: $1 zet twee feiten naast elkaar om het verschil te laten zien.
  despite-with: $1 markeert een hindernis die niets aan de uitkomst verandert.
  even-if-with: $1 noemt een denkbeeldig geval en zegt dat de uitkomst dan hetzelfde blijft.
  single-out-with: "$1 licht één deel van de zin eruit: juist dit en niets anders."
  lead-up-with: Het deel met $1 wekt een verwachting; de rest van de zin zegt waar het om gaat.
  no-matter-with: "$1 laat de mate of keuze open: de uitkomst is in elk geval hetzelfde."
  whether-or-not-with: $1 omvat beide mogelijkheden en zegt dat geen van beide de uitkomst verandert.
  mixed-condition: De voorwaarde gaat uit van een ander verleden; het gevolg zegt hoe het dan nu zou zijn.
  past-deduction-with: Met $1 redeneer je vanuit wat je nu weet naar wat er eerder waarschijnlijk gebeurd is.
  accompanying-with: $1 markeert een handeling of toestand die samengaat met de hoofdhandeling.
  shared-subject: Deze beknopte bijzin heeft geen eigen onderwerp, maar deelt dat met de hoofdzin.
  action-as-noun-with: $1 maakt van een handeling een naamwoord, zodat die onderwerp of voorwerp kan zijn.
  formal-link-with: $1 is een formele manier om te zeggen waarop een uitspraak berust of betrekking heeft.
  tendency-with: $1 zegt dat iets vaak gebeurt, zonder te beweren dat het altijd zo is.
  partial-denial-with: $1 ontkent maar een deel van een bewering, of één uitleg ervan. De rest kan nog waar zijn.
  provided-with: "$1 stelt een eis: de afspraak geldt alleen als daaraan voldaan is."
  in-case-with: $1 noemt iets wat zou kunnen gebeuren en waar je beter op voorbereid kunt zijn.
  otherwise-with: $1 leidt in wat er gebeurt als het zojuist genoemde achterwege blijft.
  only-after-with: $1 benadrukt dat iets op dat moment gebeurt en niet eerder.
  as-if-with: $1 vergelijkt de situatie met een denkbeeldige.
  just-as-with: "$1 trekt een parallel: wat in het ene geval geldt, geldt ook in het andere."
  let-alone-with: "$1 verbindt twee gevallen: als het ene al twijfelachtig is, is het andere uitgesloten."
  far-from-with: $1 wijst een beschrijving af en suggereert dat eerder het tegendeel waar is.
  not-so-much-with: $1 weegt twee beschrijvingen af en schuift de ene opzij voor de andere, die beter klopt.
  double-negative: Twee ontkenningen heffen elkaar hier op en geven een voorzichtige of juist nadrukkelijke bevestiging.
  understatement-with: $1 zegt het droogjes; de luisteraar begrijpt dat er iets veel sterkers bedoeld is.
  rhetorical-question: Op deze vraag wordt geen antwoord verwacht. De boodschap is dat het antwoord voor de hand ligt.
  parallel-halves: Beide helften zijn op dezelfde manier opgebouwd, zodat de woorden die verschillen opvallen.
  formal-duty-with: In formele teksten legt $1 vast waartoe iemand verplicht is.
  formal-right-with: In formele teksten legt $1 vast waartoe iemand het recht heeft.
  remote-condition-with: $1 noemt in formele stijl een geval dat onwaarschijnlijk maar wel mogelijk is.
  extent-with: Bij $1 gaat het er niet om of iets waar is, maar in hoeverre.
  deny-inference-with: $1 laat een feit staan, maar verwerpt de conclusie die iemand eruit zou kunnen trekken.
  soften-with: $1 maakt een uitspraak minder direct en laat ruimte voor de mening van de ander.
  tactful-refusal-with: $1 brengt een weigering als iets spijtigs of onvermijdelijks, niet als onwil.
  literary-form: $1 hoort bij formele of literaire taal. In het dagelijks leven gebruik je een eenvoudiger vorm.
  foreshadow-with: $1 kijkt vanuit een moment in het verleden vooruit naar wat nog moest komen.
  nested-clauses: De ene zin zit in de andere. Elke zin houdt zijn eigen volgorde en werkt als één deel van het grotere geheel.
  were-it-not-with: Met $1 denk je één ding weg, om te laten zien dat juist dat het verschil maakte.
  on-the-verge-with: $1 brengt ons naar het moment vlak voordat iets gebeurt.
  nearly-with: $1 zegt dat iets bijna gebeurde, maar toch niet.
  repeat-left-out: Woorden die alleen een herhaling zouden zijn, vallen weg. De luisteraar vult ze aan uit de andere helft.
  stand-in-word: $1 vervangt woorden die al gezegd zijn, zodat je die niet hoeft te herhalen.
  former-latter-with: $1 wijst terug naar het eerste van twee genoemde dingen en $2 naar het tweede.
  respectively-with: "$1 koppelt twee opsommingen op volgorde: het eerste aan het eerste, het tweede aan het tweede."
  concede-return-with: $1 geeft iets toe, en $2 keert terug naar wat de spreker eigenlijk wil zeggen.
  all-the-more-with: $1 zegt dat iets om een bepaalde reden nog sterker geldt.
  verb-partner-position: "Een voorvoegsel of woord dat één geheel vormt met het werkwoord, staat er gewoonlijk vlak voor. Bij een ontkenning, een benadrukt woord of een bevel komt het erachter."
  verb-marks-definite-object: "Het werkwoord heeft twee reeksen uitgangen: één bij een bepaald lijdend voorwerp, en één als dat onbepaald is of ontbreekt."
  verb-after-clitics: "Korte, onbeklemtoonde woorden nemen eerst hun vaste plaats in, en het werkwoord komt daarna."
