labels:
  DEFINITE: určitý člen
  INDEFINITE: neurčitý člen
  SINGULAR: jednotné číslo
  PLURAL: množné číslo
  DUAL: dvojné číslo
  MASCULINE: mužský rod
  FEMININE: ženský rod
  NEUTER: stredný rod
  COMMON_GENDER: spoločný rod
  ANIMATE: životné
  INANIMATE: neživotné
  NOUN_CLASS: menná trieda
  CLASSIFIER: počítacie slovo
  FIRST_PERSON: prvá osoba
  SECOND_PERSON: druhá osoba
  THIRD_PERSON: tretia osoba
  INCLUSIVE: aj s poslucháčom
  EXCLUSIVE: bez poslucháča
  SUBJECT: podmet
  OBJECT: predmet
  TOPIC: téma
  FOCUS: jadro výpovede
  EMPHASIS: dôraz
  CONTRAST: protiklad
  NOMINATIVE: nominatív
  ACCUSATIVE: akuzatív
  GENITIVE: genitív
  DATIVE: datív
  INSTRUMENTAL: inštrumentál
  LOCATIVE: lokál
  PREPOSITIONAL: predložkový pád
  ABLATIVE: ablatív
  VOCATIVE: vokatív
  PARTITIVE: partitív
  ERGATIVE: pád konateľa
  OBLIQUE: nepriamy pád
  COMITATIVE: spolu s
  ABESSIVE: bez
  INESSIVE: vnútri
  ELATIVE: zvnútra
  ILLATIVE: dovnútra
  ADESSIVE: na, pri
  ALLATIVE: smerom k
  SUPERESSIVE: na povrchu
  SUBLATIVE: na povrch
  DELATIVE: z povrchu, o
  ESSIVE: ako
  TRANSLATIVE: premena na
  TERMINATIVE: až po
  POSSESSIVE: privlastňovací tvar
  CONSTRUCT: viazaný tvar mena
  EZAFE: spájacia samohláska
  PRESENT: prítomný čas
  PAST: minulý čas
  FUTURE: budúci čas
  PERFECT: perfektum
  PAST_PERFECT: predminulý čas
  IMPERFECT: imperfektum
  AORIST: jednoduchý minulý čas
  PROGRESSIVE: priebehový tvar
  HABITUAL: zvyčajný dej
  PERFECTIVE: dokonavý vid
  IMPERFECTIVE: nedokonavý vid
  EXPERIENTIAL: minulá skúsenosť
  RESULTATIVE: výsledok
  DURATIVE: trvajúci stav
  CHANGE_OF_STATE: nová situácia
  DIRECTIONAL: smer
  INDICATIVE: oznamovací spôsob
  SUBJUNCTIVE: konjunktív
  CONDITIONAL: podmieňovací spôsob
  IMPERATIVE: rozkazovací spôsob
  JUSSIVE: jusív
  OPTATIVE: želanie
  VOLITIONAL: zámer
  NECESSITATIVE: nevyhnutnosť
  POTENTIAL: schopnosť
  EVIDENTIAL: počuté alebo vyvodené
  PRESUMPTIVE: domnienka
  INFINITIVE: neurčitok
  SUPINE: supínum
  STEM: kmeň
  PARTICIPLE: príčastie
  GERUND: gerundium
  CONVERB: prechodník
  VERBAL_NOUN: slovesné podstatné meno
  ATTRIBUTIVE: prívlastkový tvar
  ADVERBIAL: príslovkový tvar
  PASSIVE: trpný rod
  CAUSATIVE: prinútiť alebo nechať
  REFLEXIVE: zvratné sa, si
  RECIPROCAL: navzájom
  APPLICATIVE: dej pre niekoho
  ACTOR_VOICE: konateľ v popredí
  OBJECT_VOICE: predmet v popredí
  LOCATIVE_VOICE: cieľ v popredí
  COMPARATIVE: druhý stupeň
  SUPERLATIVE: tretí stupeň
  FAMILIAR: neformálne
  POLITE: zdvorilo
  HONORIFIC: úctivo
  HUMBLE: skromne
  SOFTENER: zmierňujúce slovo
  QUESTION: otázka
  RELATIVE: ktorý
  LINKER: spájacie slovo
  QUOTATIVE: citovacie slovo
  NOMINALIZER: tvorí podstatné meno
  NEGATIVE: zápor
  AUXILIARY: pomocné sloveso
  COPULA: byť
  PLACEHOLDER: zástupné slovo
  IMPERSONAL: neosobný tvar
  PARTICLE: častica
  PART: druhá časť

notes:
  subject-first: Podmet zvyčajne stojí na začiatku vety, aby poslucháč hneď vedel, o kom alebo o čom je reč.
  subject-before-verb: "Podmet stojí pred slovesom: najprv kto alebo čo, potom čo robí."
  subject-after-verb-second: Keď sa veta začína niečím iným, sloveso zostáva na druhom mieste a podmet sa presúva zaň.
  subject-after-verb: Najprv zaznie sloveso a podmet za ním povie, o koho alebo o čo ide.
  subject-after-verb-in-question: V otázke sa podmet presúva za sloveso, prípadne za pomocné sloveso, ak vo vete je.
  subject-before-complement: Najprv pomenujte osobu alebo vec, potom povedzte, čím je alebo aká je.
  subject-after-complement: Najprv zaznie opis a až po ňom osoba alebo vec, ktorej sa týka.
  new-subject-last: Podmet, ktorý je pre poslucháča novou informáciou, sa necháva na koniec.
  existing-thing-after-verb: Keď hovoríte, že niekde niečo je, najprv to ohláste slovesom a potom vec pomenujte.
  placeholder-subject: $1 zapĺňa miesto podmetu pri slovese, ale samo nič nepomenúva.
  verb-after-subject: "Sloveso nasleduje za podmetom: najprv kto alebo čo, potom čo robí alebo čím je."
  verb-second: V hlavnej vete stojí sloveso na druhom mieste, nech je na prvom čokoľvek.
  verb-last: Sloveso vetu uzatvára. Kto, čo, kde a kedy stojí pred ním.
  verb-last-after: Po výraze $1 ide sloveso až na koniec vety.
  verb-last-in-subclause: Vo vedľajšej vete ide sloveso na koniec.
  verb-first: "Veta sa zvyčajne začína slovesom: najprv čo sa deje, potom koho sa to týka."
  verb-first-no-subject: Podmet tu nie je vyjadrený, takže veta sa môže začať rovno slovesom.
  verb-first-after-clause: Úvodná veta zaberá prvé miesto, preto hneď za ňou nasleduje sloveso hlavnej vety.
  verb-first-in-question: Sloveso na začiatku naznačuje otázku, na ktorú sa odpovedá áno alebo nie.
  verb-first-in-command: Pokyn sa začína slovesom, aby poslucháč hneď vedel, čo má urobiť.
  verb-after-question-word: Na začiatku stojí opytovací výraz a hneď za ním sloveso.
  verb-after-opener: Úvodný výraz určuje východisko a sloveso za ním hovorí, čo sa deje.
  verb-after-linker: Vetu uvádza spájacie slovo a sloveso nasleduje ako v bežnej oznamovacej vete.
  verb-before-object: Najprv stojí sloveso, potom slová, ktoré dopĺňajú jeho význam.
  verb-after-object: Najprv stoja slová, ktoré dopĺňajú význam slovesa, a sloveso ide za nimi.
  verb-before-clause: Najprv stojí sloveso a uvádza vetu, ktorá myšlienku dokončí.
  verb-before-new-subject: Keď veta uvádza na scénu novú osobu alebo vec, sloveso stojí pred ňou a pripravuje na ňu.
  verb-before-subject-after: Keď sa veta začína výrazom $1, sloveso sa presúva pred podmet.
  verb-first-in-condition: Sloveso na začiatku ukazuje, že ide o podmienku, takže spojka nie je potrebná.
  verb-after-experiencer: Najprv stojí osoba, ktorá niečo cíti, potrebuje alebo má, a potom sloveso.
  second-verb-last: Vpredu stojí len prvá časť slovesa. Zvyšok ide na koniec vety.
  second-verb-follows: Prvé sloveso stojí vpredu a časť, ktorá dopĺňa jeho význam, ide za ním.
  helper-before-verb: Pomocné sloveso stojí pred slovesom, ktoré pomenúva dej.
  helper-after-verb: Najprv sa pomenuje dej. Pomocné sloveso za ním pridáva čas, schopnosť, potrebu alebo postoj.
  main-verb-before-helper: Sloveso, ktoré pomenúva dej, stojí pred pomocným slovesom.
  verbs-together: Časti slovesa stoja vedľa seba a tvoria jeden celok.
  verbs-in-time-order: "Slovesá idú za sebou v poradí dejov: čo sa stane skôr, to sa skôr povie."
  result-after-verb: Najprv stojí dej a za ním slovo, ktoré vyjadruje jeho výsledok alebo smer.
  object-after-verb: "Predmet nasleduje za slovesom: najprv dej, potom koho alebo čo zasahuje."
  object-before-verb: "Predmet stojí pred slovesom: najprv koho alebo čoho sa dej týka, potom samotný dej."
  object-between-verbs: Dve časti slovesa tvoria rámec a predmet patrí doň.
  object-after-subject: Ten, kto koná, sa zvyčajne uvádza skôr než osoba alebo vec, ktorú dej zasahuje.
  object-after-receiver: Najprv povedzte, kto dostáva, a potom, čo dostáva.
  object-before-receiver: Najprv pomenujte to, čo sa dáva, a potom, komu alebo čomu je to určené.
  object-before-verb-with: $1 presúva predmet pred sloveso, ktoré potom povie, čo sa s ním robí.
  receiver-before-object: Príjemca sa uvádza skôr než to, čo mu niekto dáva, ukazuje alebo hovorí.
  receiver-after-object: Najprv pomenujte vec a potom osobu, ktorej je určená.
  receiver-after-verb: Osoba, ku ktorej dej smeruje, nasleduje za slovesom.
  receiver-before-verb: Osoba, ku ktorej dej smeruje, sa uvádza pred slovesom.
  pronoun-before-verb: Krátke neprízvučné zámeno stojí pred slovesom, aj keď podstatné meno by stálo za ním.
  pronoun-attached-after-verb: Pri tomto slovesnom tvare stojí krátke zámeno za slovesom a pripája sa k nemu.
  pronoun-early: Krátke zámeno označuje niečo známe, preto stojí vpredu, pred novšími údajmi.
  clitic-second: Krátke neprízvučné slová nemôžu stáť na začiatku vety. Patria hneď za jej prvé slovo alebo slovné spojenie.
  clitic-cluster: Krátke neprízvučné slová sa prikláňajú k slovu pred sebou a radia sa v pevnom poradí.
  complement-after-verb: To, čím alebo akým niekto či niečo je alebo sa stáva, nasleduje za slovesom.
  complement-before-verb: To, čím alebo akým niekto či niečo je alebo sa stáva, sa povie pred slovesom.
  complement-after-subject: Opis nasleduje za osobou alebo vecou, ktorej sa týka.
  complement-first: Opis stojí na začiatku vety ako to hlavné, čo chce hovoriaci povedať.
  complement-after-object: Najprv pomenujte predmet a potom, čím je, čím sa stáva alebo ako sa nazýva.
  topic-first: Veta najprv uvedie, o čom je reč, a potom o tom niečo povie.
  topic-before-comment: Téma stojí pred tým, čo sa o nej hovorí, aj keď iné slová najprv uvedú okolnosti.
  subject-after-topic: Téma určuje rámec a podmet potom povie, o koho alebo o čo v ňom ide.
  focus-before-verb: Miesto tesne pred slovesom patrí novej alebo najdôležitejšej informácii.
  verb-after-focus: Sloveso stojí hneď za slovami, na ktorých je hlavný dôraz.
  focus-last: To, čo je už známe, stojí vpredu, a nová alebo dôležitá časť sa necháva na koniec.
  emphasis-first: Výraz presunutý na začiatok získava dôraz alebo sa stavia do protikladu s niečím iným.
  experiencer-first: Osoba, ktorá niečo cíti, potrebuje alebo má, stojí na začiatku, hoci nie je gramatickým podmetom.
  experiencer-before-verb: Osoba, o ktorú ide, sa uvádza pred slovom vyjadrujúcim, čo cíti, potrebuje alebo má.
  experiencer-after-verb: Najprv stojí pocit, potreba alebo stav a potom osoba, ktorej sa týka.
  thing-after-experiencer: Najprv sa uvedie osoba a za ňou to, čo má, čo sa jej páči alebo čo potrebuje.
  doer-after-verb: Pôvodca deja stojí za slovesom, aj keď je veta o niečom inom.
  doer-before-verb: Pôvodca deja stojí pred slovesom, aj keď nie je gramatickým podmetom.
  time-first: Časový údaj môže stáť na začiatku vety a určiť rámec pre všetko, čo nasleduje.
  time-before-verb: Najprv určte čas a potom povedzte, čo sa deje alebo ako sa veci majú.
  time-after-verb: Časový údaj nasleduje za slovesom, ak sa nepresunie dopredu, aby uviedol okolnosti.
  time-after-subject: Časový údaj stojí vpredu, hneď za osobou alebo vecou, o ktorej je reč.
  time-before-place: Ak sa uvádza čas aj miesto, čas zvyčajne stojí skôr.
  frequency-before-verb: Krátke slová, ktoré hovoria, ako často sa niečo deje alebo či to už nastalo, stoja pred plnovýznamovým slovesom.
  frequency-after-verb: Krátke slová, ktoré hovoria, ako často sa niečo deje alebo či to už nastalo, stoja za časovaným slovesom.
  duration-after-verb: Ako dlho alebo koľkokrát sa niečo deje, sa uvádza za slovesom.
  place-first: Miesto môže stáť na začiatku vety a pripraviť scénu pre to, čo tam je alebo čo sa tam deje.
  place-after-verb: Najprv stojí sloveso a údaj o mieste za ním povie kde, kam alebo odkiaľ.
  place-before-verb: Kde, kam alebo odkiaľ sa povie pred slovesom.
  place-before-time: "Miesto zvyčajne stojí pred časom: najprv kde, potom kedy."
  place-after-subject: Najprv pomenujte osobu alebo vec, potom povedzte kde.
  destination-after-verb: Miesto, kam sa niekto alebo niečo dostane, stojí za slovesom ako výsledok deja.
  manner-after-verb: Najprv pomenujte dej a potom dodajte ako, prečo, koľko alebo s kým.
  manner-before-verb: Ako, prečo, koľko alebo s kým sa povie pred slovesom.
  manner-after-object: Sloveso a jeho predmet zostávajú spolu a okolnosti nasledujú až za nimi.
  manner-after-subject: Keď sa sloveso vynechá, slová vyjadrujúce spôsob idú hneď za podmetom.
  manner-first: Príčina alebo okolnosť môže stáť na začiatku vety ako pozadie toho, čo nasleduje.
  detail-before-description: Slová, ktoré určujú mieru opisu alebo ho spresňujú, stoja pred ním.
  detail-after-description: Najprv uveďte opis a potom slová, ktoré určujú jeho mieru alebo ho spresňujú.
  detail-between-verbs: Podrobnosti o deji patria do rámca, ktorý tvoria dve časti slovesa.
  coverb-before-verb: Spojenie so slovom $1 pripravuje pôdu, preto stojí pred hlavným dejom alebo opisom.
  standard-before-adjective: Najprv uveďte, s čím porovnávate, a potom porovnávanú vlastnosť.
  standard-after-adjective: Najprv uveďte vlastnosť a potom to, s čím porovnávate.
  comparison-first: Keď sa dve veci menia súčasne, každá polovica súvetia sa začína slovami s významom viac alebo menej.
  long-phrase-last: Dlhé spojenie alebo dodatok môže počkať na koniec, aby základ vety zostal pokope.
  question-word-first: Opytovacie slovo stojí na začiatku vety, aby poslucháč hneď vedel, na čo sa pýtate.
  question-word-in-place: Opytovacie slovo sa nepresúva na začiatok. Stojí tam, kde by stála odpoveď.
  question-word-before-verb: Opytovacie slovo stojí tesne pred slovesom, kde je hlavný dôraz.
  question-particle-first: $1 stojí na začiatku vety a mení ju na otázku.
  question-particle-last: $1 na konci označuje otázku. Ostatné slová si zachovávajú zvyčajné poradie.
  question-particle-after-focus: $1 tvorí otázku a stojí hneď za slovom, na ktoré sa pýtate.
  negation-before-verb: Záporné slovo stojí pred slovesom, ktoré popiera.
  negation-after-verb: Záporné slovo stojí za časovaným slovesom.
  negation-before-verb-in-subclause: Vo vedľajšej vete ide záporné slovo pred sloveso.
  negation-before-denied: Záporné slovo stojí tesne pred časťou, ktorú popiera.
  negation-after-denied: Najprv pomenujte vec alebo vlastnosť a potom ju poprite záporným slovom.
  negation-first: Záporné slovo stojí na začiatku vety a popiera to, čo nasleduje.
  negation-last: Záporné slovo stojí na konci a popiera to, čo zaznelo pred ním.
  verb-after-negation: Najprv stojí záporné slovo a za ním popierané sloveso.
  adverb-before-verb: Krátke slovo, ktoré výpoveď obmedzuje alebo jej dodáva odtienok, stojí pred dejom alebo opisom.
  adverb-after-verb: Krátke slovo, ktoré výpoveď obmedzuje alebo jej dodáva odtienok, stojí za časovaným slovesom.
  comment-first: Slovo, ktoré vyjadruje postoj hovoriaceho k celej výpovedi, môže stáť pred ňou.
  particle-first: $1 stojí na začiatku vety a naznačuje, aký druh výpovede bude nasledovať.
  particle-second: $1 nemôže stáť na začiatku vety. Ide za prvým slovom alebo slovným spojením.
  particle-last: $1 stojí na konci a dodáva odtienok všetkému, čo zaznelo predtým.
  particle-before-focus: $1 stojí tesne pred slovami, ktoré vyzdvihuje. Keď sa presunie, zmení sa význam.
  particle-after-focus: $1 stojí hneď za slovami, ktoré vyzdvihuje. Keď sa presunie, zmení sa význam.
  marker-before-verb: $1 stojí pred slovesom a ukazuje, kedy sa dej odohráva alebo ako ďaleko pokročil.
  marker-after-verb: $1 stojí za slovesom a ukazuje, či sa dej skončil, prebieha, alebo ešte len nastane.
  response-first: Pozdrav, reakcia alebo krátka odpoveď stojí na začiatku, mimo nasledujúcej vety.
  address-first: Oslovenie na začiatku upúta pozornosť poslucháča. Stojí mimo samotnej vety.
  address-last: Oslovenie sa môže pridať na koniec, keď je už všetko povedané.
  courtesy-before-verb: Zdvorilostné slovo stojí pred slovesom a zmierňuje žiadosť hneď od začiatku.
  courtesy-last: Zdvorilostné slovo na konci dodáva zdvorilosť celej vete.
  tag-last: Krátka otázka pridaná na koniec vyzýva poslucháča, aby súhlasil.
  aside-after-phrase: Vsuvka stojí za slovami, na ktoré sa vzťahuje. Veta by bola úplná aj bez nej.
  fragment-alone: Krátka odpoveď alebo zvolanie nepotrebuje celú vetu. Zvyšok vyplýva zo situácie.
  linker-first: Spájacie slovo stojí na začiatku svojej vety a ukazuje, ako súvisí so zvyškom.
  linker-last: Spájacie slovo svoju vetu uzatvára a celú ju pripája k zvyšku súvetia.
  linker-between-clauses: Toto slovo spája dve rovnocenné vety a stojí medzi nimi. Každá má vlastný slovosled.
  linker-opens-sentence: Spájacie slovo na začiatku nadväzuje na to, čo zaznelo predtým.
  linker-after-subject: Toto spájacie slovo stojí vnútri vety, za osobou alebo vecou, o ktorej je reč.
  linker-after-verb: Toto spájacie slovo nestojí na začiatku vety, ale za slovesom.
  linker-before-verb: Toto spájacie slovo stojí pred dejom alebo opisom, ktorý uvádza.
  linker-takes-first-place: $1 zaberá vo vete prvé miesto, preto hneď potom nasleduje sloveso.
  correlative-opens-main: $1 nadväzuje na predchádzajúcu vetu a uvádza, čo z nej vyplýva.
  relative-word-first: Slovo, ktoré odkazuje na podstatné meno, stojí na začiatku vzťažnej vety, nech v nej má akúkoľvek úlohu.
  opener-first: $1 stojí na začiatku svojej vety, nech v nej má akúkoľvek úlohu, a berie so sebou aj slová, ktoré k nemu patria.
  relative-after-noun: Najprv pomenujte osobu alebo vec. Veta, ktorá ju opisuje, nasleduje za ňou.
  relative-before-noun: Najprv stojí celá vzťažná veta a až za ňou podstatné meno, ktoré opisuje.
  clause-before-main: Veta, ktorá uvádza okolnosti, stojí vpredu a vedie k hlavnej myšlienke.
  clause-after-main: Najprv zaznie hlavná myšlienka a táto veta ju potom vysvetlí alebo doplní.
  content-before-verb: Najprv zaznie to, čo niekto hovorí, myslí si alebo chce, a až potom uvádzacie sloveso.
  content-after-verb: To, čo niekto hovorí, myslí si alebo chce, nasleduje za uvádzacím slovesom.
  quotative-after-quote: $1 uzatvára citované slová alebo myšlienky ako vyslovené úvodzovky.
  converb-before-main: Toto sloveso uzatvára svoju vetu v spájacom tvare, ktorý naznačuje, že hlavný dej ešte len príde.
  infinitive-last: Neurčitok stojí na konci svojej skupiny, za všetkými slovami, ktoré k nemu patria.
  infinitive-first: Tento slovesný tvar nepotrebuje vlastný podmet. Stojí na začiatku svojej skupiny a podrobnosti idú za ním.
  reporting-verb-after-quote: Po priamej reči stojí uvádzacie sloveso pred tým, kto hovorí.
  subject-after-particle: Za slovom $1 nemôže hneď nasledovať sloveso. Najprv príde podmet, buď ako podstatné meno, alebo ako pripojené zámeno.
  verb-after-clitics: Najprv zaujmú svoje pevné miesto krátke neprízvučné slová a sloveso nasleduje až za nimi.
  adjective-before-noun: Prídavné meno stojí pred podstatným menom.
  adjective-after-noun: Najprv stojí podstatné meno a za ním slovo, ktoré ho opisuje.
  word-before-noun: $1 stojí pred podstatným menom, ku ktorému patrí.
  word-after-noun: $1 stojí za podstatným menom, ku ktorému patrí.
  word-before-word: Keď sa použijú spolu, $1 stojí pred $2.
  owner-before-thing: Najprv sa uvedie vlastník a potom to, čo mu patrí.
  owner-after-thing: Najprv sa uvedie vec a potom, čia je.
  definite-known: $1 ukazuje, že poslucháč vie, o ktorú osobu alebo vec ide.
  indefinite-new: $1 uvádza osobu alebo vec, ktorú poslucháč ešte nepozná.
  definite-ending: Že ide o konkrétnu, známu vec, neukazuje samostatné slovo, ale koncovka.
  definite-for-general: Podstatné meno, ktoré označuje celý druh alebo všeobecný pojem, má určitý tvar.
  definite-repeated: Keď je podstatné meno určité, určitosť sa vyznačí aj na slove, ktoré ho opisuje.
  no-article: Podstatné meno je bez člena, keď označuje rolu, látku alebo druh, a nie konkrétnu vec.
  partitive-amount: $1 označuje neurčité množstvo niečoho, nie celok.
  article-agrees: Člen mení tvar podľa svojho podstatného mena.
  adjective-agrees: Prídavné meno mení tvar podľa osoby alebo veci, ktorú opisuje.
  adjective-ending-after: Koncovka prídavného mena závisí od toho, čo stojí pred ním. Tu je to $1.
  adjective-is-verb: Prídavné meno môže samo fungovať ako sloveso, preto nepotrebuje sloveso byť.
  word-agrees-with: Tvar slova $1 sa riadi slovom $2 a mení sa spolu s ním.
  noun-gender: Slovo $1 má $2 a slová, ktoré k nemu patria, sa s ním musia zhodovať.
  noun-class-agrees: Podstatné meno $1 patrí do istej triedy a slová, ktoré sa naň vzťahujú, dostávajú jej znak.
  things-plural-as-singular: Keď množné číslo označuje veci, a nie ľudí, zhodujúce sa slová zostávajú v jednotnom čísle.
  plural-form: Ide o viac osôb alebo vecí, preto je slovo v množnom čísle.
  plural-with: $1 ukazuje, že ide o viac osôb alebo vecí.
  word-never-changes: V tomto použití má $1 stále rovnaký tvar a neprispôsobuje sa iným slovám.
  doubling: Zdvojenie slova môže vyjadriť rozmanitosť či opakovanie alebo jeho význam zosilniť či zmierniť.
  singular-after-number: Počet už vyjadruje číslovka alebo výraz množstva, preto podstatné meno zostáva v jednotnom čísle.
  number-takes-form: Pri slove $1 má počítaná alebo meraná vec tvar nazývaný $2.
  dual-for-two: Presne dve osoby alebo veci majú osobitný tvar, odlišný od množného čísla.
  classifier-needed: Keď niečo počítate alebo na to ukazujete, pridajte počítacie slovo, napríklad $1.
  classifier-for-noun: "Každý druh vecí má svoje počítacie slovo: $1 patrí k slovu $2."
  preposition-takes-case: Po slove $1 má podstatné meno aj so slovami, ktoré k nemu patria, tvar nazývaný $2.
  postposition-takes-case: $1 stojí za podstatným menom, ktoré má vtedy tvar nazývaný $2.
  verb-takes-case: Osoba alebo vec, s ktorou sa viaže $1, má tvar nazývaný $2. Učte sa ich spolu.
  subject-case: Podmet má tvar nazývaný $1, podľa ktorého ho spoznáte, nech stojí kdekoľvek.
  object-case: Osoba alebo vec, ktorú dej zasahuje, má tvar nazývaný $1.
  receiver-case: Osoba, ktorej sa niečo dáva, ukazuje alebo hovorí, má tvar nazývaný $1.
  owner-case: Osoba alebo vec, ktorej niečo patrí, má tvar nazývaný $1.
  experiencer-case: Osoba, ktorá niečo cíti, potrebuje alebo má, sa vyjadruje tvarom nazývaným $1.
  complement-case: Pri tomto slovese má to, čím niekto je alebo sa stáva, tvar nazývaný $1.
  location-case: Keď hovoríte, kde niečo je alebo sa deje, použite tvar nazývaný $1.
  destination-case: Keď hovoríte, kam pohyb smeruje, použite tvar nazývaný $1.
  source-case: Keď hovoríte, kde sa niečo začína alebo odkiaľ pochádza, použite tvar nazývaný $1.
  means-case: Nástroj, dopravný prostriedok alebo ten, s kým niečo robíte, má tvar nazývaný $1.
  time-case: Takýto časový údaj má tvar nazývaný $1.
  negation-case: V zápornej vete má to, čo chýba alebo sa popiera, tvar nazývaný $1.
  address-form: Meno alebo titul má pri oslovení osobitný tvar.
  specific-object-marked: Predmet sa vyznačí, keď ide o niečo konkrétne. Keď môže ísť o hocičo, zostáva bez označenia.
  animate-object: Predmet, ktorým je človek alebo zviera, sa vyznačuje inak než predmet, ktorým je vec.
  whole-or-partial-object: Tvar predmetu ukazuje, či ho dej zasahuje celý, alebo je len čiastočný či nedokončený.
  ergative-doer: Pri takomto slovese sa v ukončenom deji osobitne vyznačuje ten, kto koná.
  topic-marker: $1 označuje, o čom veta je. Zvyšok o tom niečo hovorí.
  subject-marker: "$1 označuje podmet: toho, kto koná, existuje alebo sa opisuje."
  object-marker: "$1 označuje predmet: osobu alebo vec, ktorú dej zasahuje."
  receiver-marker: $1 označuje osobu, ktorej je niečo určené alebo pre ktorú sa niečo robí.
  place-marker: $1 označuje, kde niekto alebo niečo je.
  action-place-marker: $1 označuje miesto, kde prebieha dej, nie miesto, kde sa niečo len nachádza.
  destination-marker: $1 označuje, kam pohyb smeruje.
  source-marker: $1 označuje, kde sa niečo začína alebo odkiaľ pochádza.
  time-marker: $1 označuje čas, keď sa niečo deje.
  means-marker: $1 označuje použitý nástroj, dopravný prostriedok alebo spôsob.
  position-noun: $1 pomenúva polohu a spolu s podstatným menom presne určuje, kde niečo je.
  modifier-linker: $1 pripája opis k slovu, ktorého sa týka.
  possession-with: $1 spája vlastníka s tým, čo mu patrí.
  possessive-ending: Koncovka na názve vlastnenej veci ukazuje, čia je.
  possessive-agrees: Privlastňovacie slovo sa zhoduje s vlastnenou vecou.
  own-possessive: Keď je vlastníkom podmet tej istej vety, použite $1.
  ezafe-link: Spájacia samohláska pripája podstatné meno k opisu alebo vlastníkovi, ktorý nasleduje.
  construct-state: "Dve podstatné mená tvoria reťaz: najprv vec, potom jej vlastník. Člen môže mať len to posledné."
  pronoun-in-word: Zámeno tu nestojí samostatne, ale je súčasťou iného slova.
  pronoun-repeats-noun: $1 odkazuje na osobu alebo vec, ktorá sa vo vete uvádza aj inde. V tejto konštrukcii sa používa oboje.
  reflexive-verb: V tomto význame patrí k slovesu slovo $1, ktoré odkazuje späť na podmet.
  inclusive-we: "Oba výrazy označujú skupinu hovoriaceho: $1 poslucháča zahŕňa, $2 nie."
  verb-agrees: Sloveso mení tvar podľa podmetu.
  verb-agrees-gender: Tento slovesný tvar vyjadruje aj rod podmetu.
  verb-agrees-with-object: V tejto konštrukcii sa sloveso zhoduje so zasiahnutou vecou, nie s tým, kto koná.
  verb-form-after: Po výraze $1 má sloveso tvar nazývaný $2.
  verb-form-before: Pred výrazom $1 má sloveso tvar nazývaný $2.
  plain-verb-with: Sloveso pri výraze $1 zostáva v základnom tvare a nič sa k nemu nepridáva.
  one-verb-changes: Osobu a čas vyjadruje len jedno sloveso zo skupiny. Druhé sa nemení.
  verb-linker: $1 pripája sloveso k slovu, od ktorého závisí.
  auxiliary-forms-tense: Pomocné sloveso $1 tvorí spolu s plnovýznamovým slovesom tvar nazývaný $2.
  auxiliary-choice: "Každé sloveso má v minulom čase svoje pomocné sloveso: k slovesu $1 patrí $2."
  helper-carries-tense: V otázke a zápore treba pomocné sloveso $1, ktoré vyjadruje čas namiesto plnovýznamového slovesa.
  negative-verb: "$1 je záporné sloveso: plní úlohu slovesa a zároveň popiera."
  negative-in-verb: Zápor je súčasťou slovesa, takže samostatné slovo netreba.
  negative-concord: $1 samo na zápor nestačí. Záporné musí byť aj sloveso.
  single-negative: $1 už robí vetu zápornou, preto sa druhý zápor nepridáva.
  split-verb: $1 je jedno sloveso z dvoch častí, ktoré môžu vo vete stáť oddelene.
  light-verb: $1 tvorí s ďalším slovom jedno sloveso. Význam nesie to druhé slovo.
  compound-verb-nuance: Za iným slovesom stráca $1 vlastný význam a vyjadruje dokončenie, smer alebo to, komu dej prospieva.
  perfective-for-whole: Tento slovesný tvar podáva dej ako jeden ukončený celok.
  imperfective-for-ongoing: Tento slovesný tvar podáva dej ako prebiehajúci alebo opakovaný, bez ohľadu na jeho koniec.
  perfect-for-result: Tento tvar sa obzerá za niečím, čo sa stalo a na čom stále záleží.
  present-for-habit: Tento slovesný tvar vyjadruje, čo sa deje pravidelne alebo platí všeobecne.
  present-for-future: Prítomný tvar vyjadruje aj budúcnosť, keď je čas jasný zo zvyšku vety.
  present-for-continuing: To, čo sa začalo skôr a stále trvá, sa vyjadruje prítomným časom.
  perfect-for-continuing: To, čo sa začalo skôr a stále trvá, sa vyjadruje perfektom, nie prítomným časom.
  tense-matches-time: Čas slovesa musí zodpovedať času, ktorý určuje zvyšok vety.
  new-situation: "$1 ukazuje, že sa situácia zmenila: teraz je to inak ako predtým."
  lasting-state: $1 vyjadruje stav, ktorý trvá aj po deji, ktorý ho vyvolal.
  subjunctive-for-unreal: Sloveso má osobitný tvar, keď nejde o fakt, ale o želanie, pochybnosť alebo predstavu.
  hearsay-form: Tento slovesný tvar ukazuje, že hovoriaci to sám nevidel, ale počul alebo si to domyslel.
  linking-verb-form: Tvar $1 spája tento dej s ďalším slovesom, ktoré vyjadruje čas za obe.
  motion-verb-kind: Slovesá pohybu sa líšia podľa spôsobu cesty alebo podľa toho, či sa cesta opakuje. Sem patrí $1.
  actor-voice: Tento slovesný tvar stavia do stredu vety toho, kto koná.
  object-voice: Tento slovesný tvar stavia do stredu vety osobu alebo vec, ktorú dej zasahuje.
  transitive-pair: $1 sa používa, keď sa niečo deje samo, a $2, keď to niekto spôsobuje.
  be-for-identity: $1 spája osobu alebo vec s tým, kým alebo čím je.
  be-for-state: $1 hovorí, v akom stave alebo kde niekto či niečo je, nie čím je.
  animate-or-thing: Pre živé bytosti použite $1, pre veci $2.
  vowel-harmony: Samohláska v koncovke alebo častici sa prispôsobuje samohláskam pred ňou.
  form-by-next-sound: Podoba $1 sa volí podľa prvej hlásky nasledujúceho slova.
  form-by-previous-sound: Podoba $1 sa volí podľa poslednej hlásky pred ňou.
  stem-changes: Slovo $1 sa mení aj vnútri, nielen na konci, preto sa jeho tvary učte jednotlivo.
  contraction: Keď sa stretnú $1 a $2, splynú do jedného slova.
  polite-you: Výrazom $1 niekoho oslovujete s úctou, napríklad cudzieho alebo staršieho človeka.
  polite-ending: $1 vyjadruje zdvorilosť voči poslucháčovi a význam nemení.
  honorific-form: $1 vyjadruje úctu k osobe, o ktorej je reč. O sebe tak nehovorte.
  humble-form: Výrazom $1 hovoríte skromne o sebe a svojich, čím prejavujete úctu druhému.
  kin-term-as-pronoun: Ľudia sa označujú slovom, ktoré zodpovedá ich veku a vzájomnému vzťahu. Tu je to $1.
  subject-in-verb: Z tvaru slovesa už vidno, o koho ide, preto sa osobné zámeno pridáva len pri dôraze.
  left-unsaid: Osoba alebo vec, ktorá je jasná zo situácie, sa vynecháva.
  no-verb-be: Sloveso byť tu netreba. Stačí postaviť obe časti vedľa seba.
  time-from-context: Sloveso sa podľa času nemení. Kedy sa dej odohráva, vyplýva z časových výrazov alebo zo situácie.
  impersonal-no-subject: Táto veta opisuje situáciu, v ktorej nikto nekoná, preto nemá podmet.
  no-linker-needed: Vety jednoducho stoja vedľa seba. Ich súvislosť vyplýva z poradia a zmyslu.
  verb-singular-before-subject: Sloveso pred podmetom zostáva v jednotnom čísle bez ohľadu na počet. Zhoduje sa len v rode.
  number-opposite-gender: Číslovky od troch do desať majú pri mužskom podstatnom mene ženskú koncovku a pri ženskom ju strácajú.
  subjunctive-for-future: Po výraze $1 sa dej, ktorý ešte len nastane, vyjadruje konjunktívom, nie bežným prítomným ani budúcim časom.
  form-of-word: "Slovo $1 má na toto použitie osobitný tvar: $2."
  person-ending-on: Koncovka, ktorá ukazuje, o koho ide, sa tu pripája k slovu $1.
  subject-as-owner: V takejto vete sa podmet vyznačuje ako vlastník a sloveso dostáva príslušnú privlastňovaciu koncovku.
  neutral-degree-word: Samotné prídavné meno naznačuje porovnanie. $1 z neho robí obyčajné tvrdenie a nemusí znamenať veľmi.
  sums-up-before-verb: $1 zhŕňa všetky predtým uvedené osoby, veci alebo prípady a stojí pred slovesom.
  result-reachable: $1 medzi dejom a jeho výsledkom hovorí, či sa výsledok dá dosiahnuť.
  verb-partner-position: Predpona alebo slovo, ktoré tvorí so slovesom celok, zvyčajne stojí tesne pred ním. Zápor, zdôraznené slovo alebo rozkaz ho presunie za sloveso.
  verb-marks-definite-object: "Sloveso má dva súbory koncoviek: jeden pre určitý predmet a druhý pre iný alebo žiadny predmet."
  word-needed: Bez slova $1 je táto konštrukcia neúplná.
  word-not-needed: Ostatné slová už stačia, takže $1 je tu navyše.
  fixed-pair: "$1 a $2 tvoria dvojicu: jedno si žiada druhé."
  fixed-expression: $1 je ustálené spojenie. Naučte sa ho ako celok a nemeňte v ňom slová ani ich poradie.
  verb-takes-preposition: $1 sa viaže so slovom $2. Učte sa ich spolu.
  verb-takes-direct-object: $1 sa viaže s predmetom priamo, bez ďalšieho slova medzi nimi.
  word-for-this-sense: V tomto význame treba použiť $1. Podobné $2 sa používa v iných situáciách.
  form-needed: Táto konštrukcia si žiada tvar nazývaný $1.
  form-matches-speaker: Toto slovo závisí od toho, kto hovorí, napríklad či muž, alebo žena.
  form-matches-listener: "Tvar závisí od toho, koho oslovujete: od rodu, počtu osôb a od toho, ako dobre sa poznáte."
  negation-with: $1 tvorí v takejto vete zápor.
  negation-around-verb: "Zápor má dve časti: $1 stojí pred slovesom a $2 za ním."
  question-with: Keď pridáte $1, z oznámenia vznikne otázka, na ktorú sa odpovedá áno alebo nie.
  question-by-intonation: Otázka môže mať slovosled oznamovacej vety. Prezradí ju len intonácia alebo otáznik.
  question-by-alternatives: Otázku utvoríte tak, že ponúknete kladnú aj zápornú možnosť naraz, napríklad $1.
  have-with: "$1 hovorí, že niekto niečo má: vlastník je podmetom a vec predmetom."
  have-as-existence: Vlastníctvo vyjadríte slovom $1 tak, že vec u vlastníka alebo pre vlastníka existuje.
  existence-with: $1 hovorí, že niečo existuje alebo sa niekde nachádza.
  absence-with: $1 hovorí, že niečo niekde nie je alebo že to niekto nemá.
  like-with: Pri výraze $1 je podmetom ten, kto má niečo rád, a obľúbená vec je predmetom.
  liked-thing-is-subject: Pri výraze $1 je podmetom vec, ktorá sa páči alebo po ktorej niekto túži, nie osoba, ktorá to cíti.
  want-with: $1 hovorí, čo chce niekto mať alebo robiť.
  command-form: Keď niekomu hovoríte, čo má urobiť, použite rozkazovací spôsob. Poslucháča netreba menovať.
  negative-command-with: Keď niekomu hovoríte, aby niečo nerobil, použite $1.
  suggestion-with: Výrazom $1 navrhujete urobiť niečo spoločne.
  ability-with: $1 hovorí, že niekto niečo vie alebo môže urobiť.
  skill-or-possibility: $1 vyjadruje naučenú zručnosť, kým $2 to, čo dovoľujú okolnosti.
  past-with: $1 ukazuje, že dej sa už odohral.
  past-negation-with: Keď hovoríte, že sa niečo nestalo, použite $1.
  future-with: $1 ukazuje, že dej ešte len nastane.
  plan-with: $1 podáva dej ako niečo, čo má niekto v úmysle urobiť.
  progressive-with: $1 ukazuje, že dej v danej chvíli práve prebieha.
  simple-form-for-progress: Bežný slovesný tvar vyjadruje aj práve prebiehajúci dej. Spresniť to môže časový výraz.
  adverb-with: $1 mení vlastnosť na spôsob, akým sa niečo robí.
  comparative-with: $1 ukazuje, že jedno má istú vlastnosť vo väčšej miere ako druhé.
  than-with: $1 označuje to, s čím sa porovnáva.
  superlative-with: $1 vyčleňuje to, čo má istú vlastnosť v najväčšej miere.
  equality-with: $1 hovorí, že dve osoby alebo veci majú istú vlastnosť v rovnakej miere.
  necessity-with: $1 hovorí, že niečo treba urobiť.
  advice-with: $1 podáva dej ako dobrý nápad, nie ako povinnosť.
  reason-with: $1 označuje dôvod. Druhá časť hovorí, čo sa ním vysvetľuje.
  contrast-with: $1 spája dve myšlienky, z ktorých druhá odporuje tomu, čo naznačuje prvá.
  consequence-with: $1 vedie od faktu k tomu, čo z neho vyplýva.
  request-with: $1 mení rozkaz na zdvorilú žiadosť.
  experience-with: $1 hovorí o tom, či niekto niečo niekedy v živote zažil.
  already-with: $1 hovorí, že sa niečo už stalo, možno skôr, než sa čakalo.
  still-with: $1 hovorí, že situácia trvá bez zmeny.
  not-yet-with: $1 sa používa, keď sa niečo zatiaľ nestalo, ale stále sa to očakáva.
  that-clause-with: $1 robí z celej výpovede to, čo niekto hovorí, myslí si alebo vie.
  when-with: $1 určuje čas jedného deja pomocou iného deja.
  relative-with: $1 pripája k podstatnému menu vzťažnú vetu a pomáha určiť, o koho alebo o čo ide.
  relative-word-form: Vzťažné zámeno sa zhoduje s opisovaným podstatným menom, ale pád má podľa úlohy vo svojej vete.
  relative-by-verb-form: Vďaka slovesnému tvaru $1 môže celá veta opisovať podstatné meno aj bez vzťažného zámena.
  relative-correlative: $1 uvádza vzťažnú vetu a $2 na ňu odkazuje v hlavnej vete.
  condition-with: $1 označuje podmienku, ktorá sa naozaj môže splniť. Druhá veta uvádza následok.
  unless-with: $1 označuje jediný prípad, v ktorom by hlavné tvrdenie neplatilo.
  as-long-as-with: $1 hovorí, že jedno platí, pokiaľ platí druhé.
  background-and-event: $1 vyjadruje, čo práve prebiehalo, a $2 udalosť, ktorá sa počas toho stala.
  before-with: "$1 označuje neskorší dej: hlavná udalosť sa odohrá pred ním."
  after-with: $1 označuje dej, ktorý sa skončí ako prvý. Hlavná udalosť príde po ňom.
  purpose-with: "$1 označuje účel deja: cieľ, ktorý chce niekto dosiahnuť."
  purpose-for-other-with: "$1 označuje cieľ s vlastným podmetom: niekto koná, aby sa mohlo stať niečo iné."
  reported-tense-shifts: Keď reprodukujete, čo zaznelo skôr, sloveso sa posúva o krok do minulosti.
  reported-tense-stays: V nepriamej reči zostáva čas, ktorý hovoriaci pôvodne použil.
  indirect-question-with: $1 označuje otázku vloženú do inej vety.
  indirect-question-order: Nepriama otázka má slovosled vedľajšej vety, nie priamej otázky.
  ask-someone-with: $1 označuje to, o čo niekoho žiadate alebo čo mu prikazujete.
  duration-with: $1 označuje, ako dlho niečo trvá.
  since-with: $1 počíta čas od začiatku niečoho až doteraz.
  past-habit-with: $1 vyjadruje, čo sa v minulosti dialo pravidelne a dnes sa už možno nedeje.
  start-stop-with: $1 sa spája s dejom a hovorí, že sa začína, pokračuje alebo sa končí.
  become-with: $1 vyjadruje prechod do nového stavu.
  passive-with: S výrazom $1 veta hovorí o tom, čo sa s niekým alebo niečím robí. Pôvodcu deja netreba uviesť.
  agent-with: $1 označuje pôvodcu deja, keď je veta o tom, koho dej zasahuje.
  people-in-general-with: $1 hovorí o tom, čo ľudia robia všeobecne, a nikoho nemenuje.
  possibility-with: $1 podáva niečo ako možné, nie isté.
  deduction-with: $1 označuje záver, ktorý hovoriaci vyvodzuje z toho, čo vie.
  seeming-with: $1 vyjadruje dojem a netvrdí, že ide o fakt.
  too-much-with: $1 hovorí, že niečo presahuje správnu mieru.
  enough-with: $1 hovorí, že niečo dosahuje potrebnú mieru.
  although-with: $1 pripúšťa istý fakt, no hlavné tvrdenie platí napriek nemu.
  unreal-condition-with: $1 označuje podmienku, ktorá je len predstavou, nie skutočnosťou.
  unreal-result-with: $1 ukazuje, čo by nastalo, keby to bolo inak.
  past-form-for-unreal: Minulý tvar tu nevyjadruje minulosť, ale odstup od skutočnosti.
  wish-with: $1 vyjadruje želanie, aby veci boli iné, než sú.
  unreal-past-with: $1 vyjadruje predstavu minulosti, ktorá nenastala a už sa nedá zmeniť.
  should-have-with: $1 spätne hovorí, čo by bolo bývalo správne, a naznačuje, že to dopadlo inak.
  have-done-with: $1 ukazuje, že podmet prácu zariadi, ale urobí ju niekto iný.
  causative-with: $1 ukazuje, že jedna osoba alebo vec privedie inú k tomu, aby konala.
  permission-with: $1 ukazuje, že niekto smie niečo urobiť.
  degree-result-with: $1 spája vysokú mieru niečoho s jej následkom.
  the-more-with: $1 označuje jednu zmenu a $2 druhú, ktorá s ňou drží krok.
  in-step-with: $1 ukazuje, že jedna vec sa mení súbežne s druhou.
  earlier-past-with: $1 ukazuje, že sa to stalo ešte pred inou chvíľou v minulosti.
  as-soon-as-with: $1 ukazuje, že jedna udalosť nasleduje hneď po druhej.
  until-with: $1 označuje, dokedy niečo trvá.
  empty-negative: Pri výraze $1 má sloveso zápor, ktorý patrí ku konštrukcii a nič nepopiera.
  not-only-with: $1 hovorí, že prvá vec nie je všetko, a $2 pridáva ďalšiu.
  either-or-with: $1 uvádza možnosti, z ktorých má platiť jedna.
  neither-nor-with: $1 postupne vylučuje každú z uvedených možností.
  whose-with: $1 opisuje osobu alebo vec pomocou niečoho, čo jej patrí.
  where-clause-with: $1 opisuje miesto pomocou toho, čo sa tam deje.
  extra-information: Táto časť len mimochodom dodáva istý údaj. Aj bez nej je jasné, o koho alebo o čo ide.
  instead-with: $1 označuje to, čo sa nahrádza niečím iným.
  without-doing-with: $1 označuje dej, ktorý sa pri hlavnom deji neuskutoční.
  preference-with: $1 porovnáva dve možnosti a ukazuje, ktorá má prednosť.
  hearsay-with: $1 tlmočí, čo sa hovorí alebo čomu sa verí, ale neručí za to.
  demand-takes-form: To, čo sa odporúča alebo žiada, ešte nie je skutočnosťou, preto má sloveso tvar nazývaný $1.
  whereas-with: $1 stavia vedľa seba dva fakty, aby vynikol rozdiel medzi nimi.
  despite-with: $1 označuje prekážku, ktorá výsledok nezmení.
  even-if-with: $1 pripúšťa istý prípad a hovorí, že výsledok by zostal rovnaký.
  single-out-with: "$1 vyzdvihuje jednu časť vety: práve túto, a nijakú inú."
  lead-up-with: Časť s výrazom $1 vzbudzuje očakávanie a zvyšok vety prináša to hlavné.
  no-matter-with: "$1 necháva mieru alebo voľbu otvorenú: výsledok je v každom prípade rovnaký."
  whether-or-not-with: $1 zahŕňa obe možnosti a hovorí, že ani jedna výsledok nezmení.
  mixed-condition: Podmienka opisuje inú minulosť a následok hovorí, ako by to bolo teraz.
  past-deduction-with: Výrazom $1 sa z toho, čo je známe teraz, usudzuje, čo sa asi stalo predtým.
  accompanying-with: $1 označuje dej alebo stav, ktorý prebieha súčasne s hlavným dejom.
  shared-subject: Táto krátka veta nemá vlastný podmet. Má ho spoločný s hlavným slovesom.
  action-as-noun-with: $1 podáva dej ako podstatné meno, takže môže byť podmetom alebo predmetom.
  formal-link-with: $1 formálne uvádza dôvod tvrdenia alebo vec, ktorej sa týka.
  tendency-with: $1 hovorí, že sa niečo stáva často, ale netvrdí, že vždy.
  partial-denial-with: $1 popiera len časť tvrdenia alebo jeden jeho výklad. Zvyšok môže platiť.
  provided-with: "$1 kladie podmienku: dohoda platí, len ak sa splní."
  in-case-with: $1 označuje niečo, čo by sa mohlo stať a na čo sa oplatí pripraviť.
  otherwise-with: $1 uvádza, čo sa stane, ak sa neurobí to, čo práve zaznelo.
  only-after-with: $1 zdôrazňuje, že sa niečo deje až vtedy, a nie skôr.
  as-if-with: $1 prirovnáva situáciu k inej, ktorá je len predstavou.
  just-as-with: "$1 ukazuje podobnosť: čo platí v jednom prípade, platí aj v druhom."
  let-alone-with: "$1 spája dva prípady: ak je pochybný už prvý, druhý vôbec neprichádza do úvahy."
  far-from-with: $1 odmieta istý opis a naznačuje, že bližšie k pravde je opak.
  not-so-much-with: $1 porovnáva dva opisy a jeden odsúva v prospech presnejšieho.
  double-negative: Dva zápory sa tu rušia a vzniká opatrné alebo dôrazné kladné tvrdenie.
  understatement-with: $1 to podáva zdržanlivo a poslucháč si má domyslieť niečo oveľa silnejšie.
  rhetorical-question: Táto otázka nečaká odpoveď. Presviedča tým, že odpoveď je zrejmá.
  parallel-halves: Obe polovice majú rovnakú stavbu, takže slová, ktorými sa líšia, vyniknú.
  formal-duty-with: V úradných textoch $1 určuje, čo je niekto povinný urobiť.
  formal-right-with: V úradných textoch $1 určuje, na čo má niekto právo.
  remote-condition-with: $1 formálne uvádza prípad, ktorý je nepravdepodobný, ale možný.
  extent-with: $1 nehovorí o tom, či niečo platí, ale do akej miery.
  deny-inference-with: $1 nespochybňuje fakt, ale odmieta záver, ktorý by z neho niekto mohol vyvodiť.
  soften-with: $1 tvrdenie zmierňuje a necháva priestor na názor druhého.
  tactful-refusal-with: $1 podáva odmietnutie s ľútosťou alebo ako vec okolností, nie ako neochotu.
  literary-form: $1 patrí do formálneho alebo knižného jazyka. V bežnej reči sa to povie jednoduchšie.
  foreshadow-with: $1 hľadí z istej chvíle v minulosti na to, čo ešte len malo prísť.
  nested-clauses: Jedna veta je vložená do druhej. Každá má vlastný slovosled a vo väčšom celku funguje ako jeden diel.
  were-it-not-with: Výrazom $1 si jednu vec odmyslíme, aby bolo vidno, že práve ona rozhodla.
  on-the-verge-with: $1 nás prenáša do chvíle tesne pred tým, než sa niečo stane.
  nearly-with: $1 hovorí, že sa niečo takmer stalo, ale napokon nie.
  repeat-left-out: Slová, ktoré by sa len opakovali, sa vynechávajú. Poslucháč si ich doplní z druhej časti.
  stand-in-word: $1 zastupuje slová, ktoré už zazneli, takže ich netreba opakovať.
  former-latter-with: $1 odkazuje na prvú z dvoch spomenutých vecí a $2 na druhú.
  respectively-with: "$1 priraďuje položky dvoch zoznamov v poradí: prvú k prvej, druhú k druhej."
  concede-return-with: $1 niečo pripúšťa a $2 vracia reč k tomu, čo chce hovoriaci naozaj povedať.
  all-the-more-with: $1 hovorí, že z istého dôvodu niečo platí ešte viac, než by platilo inak.
