labels:
  DEFINITE: určitý člen
  INDEFINITE: neurčitý člen
  SINGULAR: jednotné číslo
  PLURAL: množné číslo
  DUAL: dvojné číslo
  MASCULINE: mužský rod
  FEMININE: ženský rod
  NEUTER: střední rod
  COMMON_GENDER: společný rod
  ANIMATE: životné
  INANIMATE: neživotné
  NOUN_CLASS: jmenná třída
  CLASSIFIER: měrové slovo
  FIRST_PERSON: první osoba
  SECOND_PERSON: druhá osoba
  THIRD_PERSON: třetí osoba
  INCLUSIVE: včetně posluchače
  EXCLUSIVE: bez posluchače
  SUBJECT: podmět
  OBJECT: předmět
  TOPIC: téma
  FOCUS: jádro sdělení
  EMPHASIS: důraz
  CONTRAST: protiklad
  NOMINATIVE: nominativ
  ACCUSATIVE: akuzativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumentál
  LOCATIVE: lokál
  PREPOSITIONAL: předložkový pád
  ABLATIVE: ablativ
  VOCATIVE: oslovení
  PARTITIVE: partitiv
  ERGATIVE: pád konatele
  OBLIQUE: nepřímý pád
  COMITATIVE: spolu s
  ABESSIVE: bez
  INESSIVE: uvnitř
  ELATIVE: zevnitř
  ILLATIVE: dovnitř
  ADESSIVE: na, u
  ALLATIVE: směrem k
  SUPERESSIVE: na čem
  SUBLATIVE: na co
  DELATIVE: z, o
  ESSIVE: jako
  TRANSLATIVE: proměna v
  TERMINATIVE: až po
  POSSESSIVE: přivlastnění
  CONSTRUCT: vázaný tvar
  EZAFE: spojovací samohláska
  PRESENT: přítomný čas
  PAST: minulý čas
  FUTURE: budoucí čas
  PERFECT: perfektum
  PAST_PERFECT: předminulý čas
  IMPERFECT: imperfektum
  AORIST: prostý minulý čas
  PROGRESSIVE: probíhající děj
  HABITUAL: obvyklý děj
  PERFECTIVE: dokonavý vid
  IMPERFECTIVE: nedokonavý vid
  EXPERIENTIAL: minulá zkušenost
  RESULTATIVE: výsledek
  DURATIVE: trvající stav
  CHANGE_OF_STATE: nová situace
  DIRECTIONAL: směr
  INDICATIVE: oznamovací způsob
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: podmiňovací způsob
  IMPERATIVE: rozkazovací způsob
  JUSSIVE: jusiv
  OPTATIVE: přání
  VOLITIONAL: záměr
  NECESSITATIVE: nutnost
  POTENTIAL: schopnost
  EVIDENTIAL: doslech či úsudek
  PRESUMPTIVE: domněnka
  INFINITIVE: infinitiv
  SUPINE: supinum
  STEM: kmen
  PARTICIPLE: příčestí
  GERUND: gerundium
  CONVERB: přechodník
  VERBAL_NOUN: podstatné jméno slovesné
  ATTRIBUTIVE: přívlastkový tvar
  ADVERBIAL: příslovečný tvar
  PASSIVE: trpný rod
  CAUSATIVE: přimět či nechat
  REFLEXIVE: zvratnost
  RECIPROCAL: navzájem
  APPLICATIVE: pro někoho
  ACTOR_VOICE: v popředí konatel
  OBJECT_VOICE: v popředí předmět
  LOCATIVE_VOICE: v popředí cíl
  COMPARATIVE: druhý stupeň
  SUPERLATIVE: třetí stupeň
  FAMILIAR: důvěrně
  POLITE: zdvořile
  HONORIFIC: uctivě
  HUMBLE: skromně
  SOFTENER: zmírnění
  QUESTION: otázka
  RELATIVE: který
  LINKER: spojovací slovo
  QUOTATIVE: citační slovo
  NOMINALIZER: tvoří podstatné jméno
  NEGATIVE: zápor
  AUXILIARY: pomocné sloveso
  COPULA: spona být
  PLACEHOLDER: zástupné slovo
  IMPERSONAL: neosobní vazba
  PARTICLE: částice
  PART: druhá část

notes:
  subject-first: Podmět obvykle stojí na začátku věty, takže posluchač hned ví, o kom nebo o čem je řeč.
  subject-before-verb: Podmět stojí před slovesem. Nejdřív se řekne kdo nebo co, a potom co dělá.
  subject-after-verb-second: Když věta začíná něčím jiným, sloveso zůstává na druhém místě a podmět se přesune za ně.
  subject-after-verb: Nejdřív zazní sloveso a podmět za ním upřesní, o koho nebo o co jde.
  subject-after-verb-in-question: V otázce se podmět přesouvá za sloveso, případně za pomocné sloveso, pokud ve větě je.
  subject-before-complement: Nejdřív uveďte osobu nebo věc a potom řekněte, čím je nebo jaká je.
  subject-after-complement: Nejdřív stojí popis a za ním osoba nebo věc, které se týká.
  new-subject-last: Podmět, který je pro posluchače novou informací, se nechává na konec.
  existing-thing-after-verb: Chcete-li říct, že někde něco je, ohlaste to slovesem a teprve potom věc pojmenujte.
  placeholder-subject: Výraz $1 zaplňuje u slovesa místo podmětu, sám ale nic neoznačuje.
  verb-after-subject: Sloveso následuje za podmětem. Řekněte kdo nebo co, a potom co dělá nebo čím je.
  verb-second: V hlavní větě stojí sloveso na druhém místě, ať věta začíná čímkoli.
  verb-last: Sloveso větu uzavírá. Kdo, co, kde a kdy – to vše stojí před ním.
  verb-last-after: Po výrazu $1 jde sloveso až na konec věty.
  verb-last-in-subclause: Ve vedlejší větě jde sloveso na konec.
  verb-first: Věta obvykle začíná slovesem. Nejdřív se řekne, co se děje, a potom koho se to týká.
  verb-first-no-subject: Podmět tu není vyjádřen, takže věta může začít rovnou slovesem.
  verb-first-after-clause: První místo zabírá úvodní věta, a proto hlavní sloveso stojí hned za ní.
  verb-first-in-question: Sloveso na začátku ohlašuje otázku, na kterou se odpovídá ano, nebo ne.
  verb-first-in-command: Pokyn začíná slovesem, takže posluchač hned slyší, co má udělat.
  verb-after-question-word: Na začátku stojí tázací výraz a hned za ním sloveso.
  verb-after-opener: Úvodní výraz je východiskem sdělení a sloveso za ním říká, co se děje.
  verb-after-linker: Větu uvozuje spojovací výraz a sloveso následuje stejně jako v běžné oznamovací větě.
  verb-before-object: Nejdřív stojí sloveso a za ním slova, která doplňují jeho význam.
  verb-after-object: Nejdřív stojí slova, která doplňují význam slovesa, a sloveso až za nimi.
  verb-before-clause: Sloveso stojí napřed a uvádí větu, která myšlenku dokončí.
  verb-before-new-subject: Když věta uvádí na scénu někoho nebo něco nového, sloveso jde napřed a připravuje mu půdu.
  verb-before-subject-after: Když věta začíná výrazem $1, sloveso se přesouvá před podmět.
  verb-first-in-condition: Sloveso na začátku ukazuje, že jde o podmínku, a spojka pak není potřeba.
  verb-after-experiencer: Nejdřív stojí ten, kdo něco cítí, potřebuje nebo má, a potom sloveso.
  second-verb-last: Vpředu stojí jen první část slovesa. Zbytek jde na konec věty.
  second-verb-follows: První sloveso jde napřed a část, která doplňuje jeho význam, stojí za ním.
  helper-before-verb: Pomocné sloveso stojí před slovesem, které pojmenovává děj.
  helper-after-verb: Nejdřív se pojmenuje děj. Pomocné sloveso následuje a dodává čas, schopnost, nutnost nebo postoj.
  main-verb-before-helper: Sloveso, které pojmenovává děj, stojí před pomocným slovesem.
  verbs-together: Části slovesa stojí vedle sebe a tvoří jeden celek.
  verbs-in-time-order: Slovesa jdou za sebou v pořadí událostí. Co se stane dřív, to se dřív řekne.
  result-after-verb: Nejdřív stojí děj a za ním slovo, které udává jeho výsledek nebo směr.
  object-after-verb: Předmět následuje za slovesem. Nejdřív děj, potom koho nebo co zasahuje.
  object-before-verb: Předmět stojí před slovesem. Nejdřív koho nebo co děj zasahuje, potom děj sám.
  object-between-verbs: Dvě části slovesa tvoří rámec a předmět stojí uvnitř něj.
  object-after-subject: Ten, kdo jedná, se obvykle uvádí dřív než osoba nebo věc, kterou děj zasahuje.
  object-after-receiver: Nejdřív řekněte, kdo něco dostává, a potom co dostává.
  object-before-receiver: Nejdřív uveďte, co se dává, a potom komu nebo čemu.
  object-before-verb-with: Výraz $1 vysouvá předmět před sloveso, které pak říká, co se s ním děje.
  receiver-before-object: Příjemce se uvádí dřív než to, co se mu dává, ukazuje nebo sděluje.
  receiver-after-object: Nejdřív uveďte věc a potom toho, komu je určena.
  receiver-after-verb: Ten, komu je děj určen, stojí za slovesem.
  receiver-before-verb: Ten, komu je děj určen, stojí před slovesem.
  pronoun-before-verb: Krátké nepřízvučné zájmeno stojí před slovesem i tam, kde by podstatné jméno stálo za ním.
  pronoun-attached-after-verb: U tohoto slovesného tvaru stojí krátké zájmeno za slovesem a přimyká se k němu.
  pronoun-early: Krátké zájmeno označuje něco známého, a proto stojí vpředu, před novějšími údaji.
  clitic-second: Krátká nepřízvučná slova nemohou větu začínat. Stojí hned za jejím prvním slovem nebo členem.
  clitic-cluster: Krátká nepřízvučná slova se opírají o předchozí slovo a řadí se v pevném pořadí.
  complement-after-verb: To, čím nebo jaký někdo je či se stává, stojí za slovesem.
  complement-before-verb: To, čím nebo jaký někdo je či se stává, stojí před slovesem.
  complement-after-subject: Popis následuje za osobou nebo věcí, které se týká.
  complement-first: Věta začíná popisem, protože právě ten chce mluvčí sdělit především.
  complement-after-object: Nejdřív uveďte předmět a potom to, čím je, čím se stává nebo jak se mu říká.
  topic-first: Věta nejdřív uvede, o čem je řeč, a potom o tom něco sdělí.
  topic-before-comment: Téma stojí před tím, co se o něm říká, i když větu uvádějí jiná slova.
  subject-after-topic: Téma vymezí rámec a podmět pak řekne, o koho nebo o co v něm jde.
  focus-before-verb: Těsně před slovesem stojí nová nebo nejdůležitější informace.
  verb-after-focus: Sloveso stojí hned za slovy, která nesou hlavní důraz.
  focus-last: Co už je známé, stojí vpředu, a to nové nebo důležité se nechává na konec.
  emphasis-first: Přesunutím na začátek získá výraz důraz nebo se postaví do protikladu k něčemu jinému.
  experiencer-first: Ten, kdo něco cítí, potřebuje nebo má, stojí na začátku, přestože není podmětem.
  experiencer-before-verb: Dotyčná osoba se uvádí před slovem, které říká, co cítí, potřebuje nebo má.
  experiencer-after-verb: Nejdřív stojí pocit, potřeba nebo stav a potom osoba, které se týká.
  thing-after-experiencer: Nejdřív se uvede osoba a potom to, co má, co se jí líbí nebo co potřebuje.
  doer-after-verb: Původce děje stojí za slovesem, i když věta mluví o něčem jiném.
  doer-before-verb: Původce děje stojí před slovesem, i když není jeho podmětem.
  time-first: Časový údaj může stát na začátku věty a zasadit do času vše, co následuje.
  time-before-verb: Nejdřív určete čas a potom řekněte, co se děje nebo jak se věci mají.
  time-after-verb: Časový údaj stojí za slovesem, pokud se nevysune dopředu jako východisko věty.
  time-after-subject: Časový údaj stojí vpředu, hned za osobou nebo věcí, o které je řeč.
  time-before-place: Uvádí-li se obojí, čas obvykle předchází místu.
  frequency-before-verb: Krátká slova s významem jako často, už nebo ještě stojí před významovým slovesem.
  frequency-after-verb: Krátká slova s významem jako často, už nebo ještě stojí za slovesem, které vyjadřuje čas.
  duration-after-verb: Jak dlouho nebo kolikrát se něco děje, se říká až za slovesem.
  place-first: Místo může stát na začátku věty a připravit scénu pro to, co tam je nebo co se tam děje.
  place-after-verb: Nejdřív stojí sloveso a za ním údaj kde, kam nebo odkud.
  place-before-verb: Údaj kde, kam nebo odkud stojí před slovesem.
  place-before-time: Místo obvykle předchází času. Nejdřív kde, potom kdy.
  place-after-subject: Nejdřív uveďte osobu nebo věc a potom řekněte kde.
  destination-after-verb: Místo, kde se někdo nebo něco ocitne, stojí za slovesem jako výsledek děje.
  manner-after-verb: Nejdřív pojmenujte děj a potom dodejte jak, proč, nakolik nebo s kým.
  manner-before-verb: Údaj jak, proč, nakolik nebo s kým stojí před slovesem.
  manner-after-object: Sloveso a jeho předmět zůstávají pohromadě a okolnosti přicházejí až po nich.
  manner-after-subject: Když je sloveso vynecháno, údaj o způsobu stojí hned za podmětem.
  manner-first: Příčina nebo okolnost může stát na začátku věty jako pozadí toho, co následuje.
  detail-before-description: Slova, která popis upřesňují nebo udávají jeho míru, stojí před ním.
  detail-after-description: Nejdřív uveďte popis a potom slova, která ho upřesňují nebo udávají jeho míru.
  detail-between-verbs: Podrobnosti o ději stojí uvnitř rámce, který tvoří dvě části slovesa.
  coverb-before-verb: Spojení s výrazem $1 připravuje půdu, a proto stojí před hlavním dějem nebo popisem.
  standard-before-adjective: Nejdřív uveďte, s čím srovnáváte, a potom srovnávanou vlastnost.
  standard-after-adjective: Nejdřív uveďte vlastnost a potom to, s čím srovnáváte.
  comparison-first: Když se dvě věci mění zároveň, obě poloviny začínají slovy, která vyjadřují více nebo méně.
  long-phrase-last: Dlouhý výraz nebo dodatek může počkat na konec, aby jádro věty zůstalo pohromadě.
  question-word-first: Tázací slovo stojí na začátku věty, takže posluchač hned ví, na co se ptáte.
  question-word-in-place: Tázací slovo se nepřesouvá na začátek. Stojí tam, kde by stála odpověď.
  question-word-before-verb: Tázací slovo stojí těsně před slovesem, kde leží hlavní důraz.
  question-particle-first: Výraz $1 stojí na začátku věty a dělá z ní otázku.
  question-particle-last: Výraz $1 na konci označuje otázku. Ostatní slova zůstávají v obvyklém pořadí.
  question-particle-after-focus: Výraz $1 tvoří otázku a stojí hned za slovem, na které se ptáte.
  negation-before-verb: Záporka stojí před slovesem, které popírá.
  negation-after-verb: Záporka stojí za slovesem, které vyjadřuje čas.
  negation-before-verb-in-subclause: Ve vedlejší větě stojí záporka před slovesem.
  negation-before-denied: Záporka stojí těsně před tou částí, kterou popírá.
  negation-after-denied: Nejdřív uveďte věc nebo vlastnost a potom ji popřete záporkou.
  negation-first: Záporka stojí na začátku věty a popírá to, co následuje.
  negation-last: Záporka stojí na konci a popírá to, co bylo řečeno před ní.
  verb-after-negation: Záporka jde napřed a sloveso, které popírá, následuje.
  adverb-before-verb: Krátké slovo, které sdělení omezuje nebo zabarvuje, stojí před dějem nebo popisem.
  adverb-after-verb: Krátké slovo, které sdělení omezuje nebo zabarvuje, stojí za slovesem vyjadřujícím čas.
  comment-first: Slovo, které vyjadřuje postoj mluvčího k celému sdělení, může stát před ním.
  particle-first: Výraz $1 stojí na začátku věty a naznačuje, jaké sdělení přijde.
  particle-second: Výraz $1 nemůže větu začínat. Stojí za prvním slovem nebo větným členem.
  particle-last: Výraz $1 stojí na konci a zabarvuje vše, co bylo řečeno před ním.
  particle-before-focus: Výraz $1 stojí těsně před slovy, která zdůrazňuje. Jeho přesunutím se změní význam.
  particle-after-focus: Výraz $1 stojí hned za slovy, která zdůrazňuje. Jeho přesunutím se změní význam.
  marker-before-verb: Výraz $1 stojí před slovesem a ukazuje, kdy děj probíhá nebo jak daleko pokročil.
  marker-after-verb: Výraz $1 stojí za slovesem a ukazuje, zda děj skončil, probíhá, nebo teprve nastane.
  response-first: Pozdrav, reakce nebo krátká odpověď stojí na začátku, mimo větu, která následuje.
  address-first: Oslovení na začátku upoutá pozornost posluchače. Stojí mimo vlastní větu.
  address-last: Oslovení lze připojit na konec, když už je sdělení úplné.
  courtesy-before-verb: Zdvořilostní slovo stojí před slovesem a zmírňuje žádost hned od začátku.
  courtesy-last: Zdvořilostní slovo na konci dodá zdvořilý tón celé větě.
  tag-last: Krátká otázka připojená na konec vybízí posluchače k souhlasu.
  aside-after-phrase: Vsuvka stojí za slovy, ke kterým se vztahuje. Věta by byla úplná i bez ní.
  fragment-alone: Krátká odpověď nebo zvolání nepotřebuje celou větu. Zbytek vyplyne ze situace.
  linker-first: Spojovací výraz uvozuje svou větu a ukazuje, jak souvisí se zbytkem.
  linker-last: Spojovací výraz svou větu uzavírá a celou ji připojuje ke zbytku souvětí.
  linker-between-clauses: Toto slovo spojuje dvě rovnocenné věty a stojí mezi nimi. Každá si zachovává svůj slovosled.
  linker-opens-sentence: Spojovací výraz na začátku navazuje na to, co bylo řečeno předtím.
  linker-after-subject: Tento spojovací výraz stojí uvnitř věty, za osobou nebo věcí, o které je řeč.
  linker-after-verb: Tento spojovací výraz větu neuvozuje, ale stojí za slovesem.
  linker-before-verb: Tento spojovací výraz stojí před dějem nebo popisem, který uvádí.
  linker-takes-first-place: Výraz $1 zabírá ve větě první místo, a proto sloveso stojí hned za ním.
  correlative-opens-main: Výraz $1 navazuje na předchozí větu a uvádí, co z ní plyne.
  relative-word-first: Slovo, které odkazuje k podstatnému jménu, uvozuje vztažnou větu, ať v ní má jakoukoli úlohu.
  opener-first: Výraz $1 uvozuje svou větu, ať v ní má jakoukoli úlohu, a bere s sebou i slova, která k němu patří.
  relative-after-noun: Nejdřív uveďte osobu nebo věc. Věta, která ji popisuje, následuje.
  relative-before-noun: Nejdřív stojí celá vztažná věta a až za ní podstatné jméno, které popisuje.
  clause-before-main: Věta, která udává okolnosti, stojí napřed a připravuje hlavní sdělení.
  clause-after-main: Nejdřív zazní hlavní sdělení a tato věta ho pak vysvětlí nebo doplní.
  content-before-verb: Nejdřív stojí to, co někdo říká, myslí si nebo chce, a až potom uvozovací sloveso.
  content-after-verb: To, co někdo říká, myslí si nebo chce, stojí za uvozovacím slovesem.
  quotative-after-quote: Výraz $1 uzavírá citovaná slova nebo myšlenky, jako by to byly vyslovené uvozovky.
  converb-before-main: Toto sloveso uzavírá svou větu ve spojovacím tvaru, který naznačuje, že hlavní děj teprve přijde.
  infinitive-last: Infinitiv stojí na konci své skupiny, za všemi slovy, která k němu patří.
  infinitive-first: Tento slovesný tvar nepotřebuje vlastní podmět. Stojí na začátku své skupiny a podrobnosti následují.
  reporting-verb-after-quote: Po přímé řeči stojí uvozovací sloveso před mluvčím.
  subject-after-particle: Za výrazem $1 nemůže stát rovnou sloveso. Nejdřív přijde podmět, ať už jako podstatné jméno, nebo připojené zájmeno.
  verb-after-clitics: Krátká nepřízvučná slova nejdřív zaujmou své pevné místo a sloveso stojí až za nimi.
  adjective-before-noun: Přídavné jméno stojí před podstatným jménem.
  adjective-after-noun: Nejdřív stojí podstatné jméno a za ním slovo, které ho popisuje.
  word-before-noun: Výraz $1 stojí před podstatným jménem, ke kterému patří.
  word-after-noun: Výraz $1 stojí za podstatným jménem, ke kterému patří.
  word-before-word: Když se použijí spolu, stojí $1 před $2.
  owner-before-thing: Nejdřív se uvede vlastník a potom to, co mu patří.
  owner-after-thing: Nejdřív se uvede věc a potom čí je.
  definite-known: Výraz $1 ukazuje, že posluchač ví, o kterou osobu nebo věc jde.
  indefinite-new: Výraz $1 uvádí někoho nebo něco, co posluchač ještě nezná.
  definite-ending: Že jde o určitou, známou věc, ukazuje koncovka, nikoli samostatné slovo.
  definite-for-general: Podstatné jméno, které označuje celý druh nebo obecný pojem, má určitý tvar.
  definite-repeated: Je-li podstatné jméno určité, vyznačuje se určitost i u slova, které ho popisuje.
  no-article: Podstatné jméno je bez členu, když označuje roli, látku nebo druh, a ne konkrétní věc.
  partitive-amount: Výraz $1 označuje neurčené množství něčeho, nikoli celek.
  article-agrees: Člen mění svůj tvar podle podstatného jména.
  adjective-agrees: Přídavné jméno se tvarem shoduje s osobou nebo věcí, kterou popisuje.
  adjective-ending-after: Koncovka přídavného jména závisí na tom, co stojí před ním. Zde je to $1.
  adjective-is-verb: Přídavné jméno může samo fungovat jako sloveso, takže nepotřebuje sloveso být.
  word-agrees-with: Tvar slova $1 se řídí slovem $2 a mění se spolu s ním.
  noun-gender: Slovo $1 má $2 a slova, která k němu patří, se s ním musí shodovat.
  noun-class-agrees: Podstatné jméno $1 patří do určité třídy a slova, která se k němu vztahují, nesou její znak.
  things-plural-as-singular: Označuje-li množné číslo věci, a ne lidi, zůstávají shodná slova v jednotném čísle.
  plural-form: Jde o více osob nebo věcí, a proto je slovo v množném čísle.
  plural-with: Výraz $1 ukazuje, že jde o více osob nebo věcí.
  word-never-changes: V tomto užití má $1 stále stejný tvar a jiným slovům se nepřizpůsobuje.
  doubling: Zdvojení slova může vyjádřit rozmanitost nebo opakování, případně význam zesílit či zeslabit.
  singular-after-number: Počet už udává číslovka nebo výraz množství, a proto podstatné jméno zůstává v jednotném čísle.
  number-takes-form: Ve spojení s výrazem $1 má počítaná nebo měřená věc tvar zvaný $2.
  dual-for-two: Právě dvě osoby nebo věci mají vlastní tvar, odlišný od množného čísla.
  classifier-needed: Když něco počítáte nebo na to ukazujete, přidejte měrové slovo, například $1.
  classifier-for-noun: Každý druh věcí má své měrové slovo. Výraz $1 patří ke slovu $2.
  preposition-takes-case: Po výrazu $1 má podstatné jméno i slova, která k němu patří, tvar zvaný $2.
  postposition-takes-case: Výraz $1 stojí za podstatným jménem a to má tvar zvaný $2.
  verb-takes-case: Osoba nebo věc, která doplňuje výraz $1, má tvar zvaný $2. Učte se obojí najednou.
  subject-case: Podmět má tvar zvaný $1, podle kterého se pozná, ať stojí kdekoli.
  object-case: Osoba nebo věc, kterou děj zasahuje, má tvar zvaný $1.
  receiver-case: Ten, komu se něco dává, ukazuje nebo říká, má tvar zvaný $1.
  owner-case: Ten, komu něco patří, má tvar zvaný $1.
  experiencer-case: Ten, kdo něco cítí, potřebuje nebo má, se uvádí ve tvaru zvaném $1.
  complement-case: U tohoto slovesa má to, čím někdo je nebo čím se stává, tvar zvaný $1.
  location-case: Chcete-li říct, kde něco je nebo kde se to děje, použijte tvar zvaný $1.
  destination-case: Chcete-li říct, kam pohyb směřuje, použijte tvar zvaný $1.
  source-case: Chcete-li říct, kde něco začíná nebo odkud to pochází, použijte tvar zvaný $1.
  means-case: Nástroj, dopravní prostředek nebo doprovod má tvar zvaný $1.
  time-case: Časový údaj tohoto druhu má tvar zvaný $1.
  negation-case: V záporné větě má to, co chybí nebo co se popírá, tvar zvaný $1.
  address-form: Když někoho voláte nebo oslovujete, má jeho jméno nebo titul zvláštní tvar.
  specific-object-marked: Předmět se označuje, když jde o určitou věc. Jde-li o kteroukoli, zůstává bez označení.
  animate-object: Předmět označující člověka nebo zvíře se vyznačuje jinak než předmět označující věc.
  whole-or-partial-object: Tvar předmětu ukazuje, zda ho děj zasahuje celý, nebo je jen částečný či nedokončený.
  ergative-doer: U sloves tohoto druhu dostává původce ukončeného děje zvláštní označení.
  topic-marker: Výraz $1 označuje, o čem věta je. Zbytek o tom něco sděluje.
  subject-marker: Výraz $1 označuje podmět, tedy toho, kdo jedná, existuje nebo je popisován.
  object-marker: Výraz $1 označuje předmět, tedy osobu nebo věc, kterou děj zasahuje.
  receiver-marker: Výraz $1 označuje toho, komu je něco určeno nebo pro koho se to dělá.
  place-marker: Výraz $1 označuje, kde někdo nebo něco je.
  action-place-marker: Výraz $1 označuje, kde se odehrává děj, nikoli kde něco pouze je.
  destination-marker: Výraz $1 označuje, kam pohyb směřuje.
  source-marker: Výraz $1 označuje, kde něco začíná nebo odkud to pochází.
  time-marker: Výraz $1 označuje, kdy se něco děje.
  means-marker: Výraz $1 označuje použitý nástroj, dopravní prostředek nebo postup.
  position-noun: Výraz $1 pojmenovává polohu a spolu s podstatným jménem říká, kde přesně něco je.
  modifier-linker: Výraz $1 připojuje popis ke slovu, které popisuje.
  possession-with: Výraz $1 spojuje vlastníka s tím, co mu patří.
  possessive-ending: Komu věc patří, ukazuje koncovka připojená k jejímu názvu.
  possessive-agrees: Přivlastňovací slovo se shoduje s vlastněnou věcí.
  own-possessive: Je-li vlastníkem podmět téže věty, použijte $1.
  ezafe-link: Spojovací samohláska váže podstatné jméno k popisu nebo vlastníkovi, který následuje.
  construct-state: Dvě podstatná jména tvoří řetězec, v němž věc předchází vlastníkovi. Člen může mít jen to poslední.
  pronoun-in-word: Zájmeno tu nestojí samostatně, ale je součástí jiného slova.
  pronoun-repeats-noun: Výraz $1 odkazuje na někoho nebo něco, co je ve větě také pojmenováno. V této vazbě se užívá obojí.
  reflexive-verb: V tomto významu patří ke slovesu výraz $1, který odkazuje zpět k podmětu.
  inclusive-we: Obojí znamená my, ale $1 posluchače zahrnuje, kdežto $2 ne.
  verb-agrees: Sloveso se tvarem shoduje s podmětem.
  verb-agrees-gender: Tento slovesný tvar vyjadřuje také rod podmětu.
  verb-agrees-with-object: V této vazbě se sloveso shoduje s tím, co děj zasahuje, a ne s tím, kdo jedná.
  verb-form-after: Po výrazu $1 má sloveso tvar zvaný $2.
  verb-form-before: Před výrazem $1 má sloveso tvar zvaný $2.
  plain-verb-with: Sloveso spojené s výrazem $1 zůstává v základním tvaru a nic se k němu nepřidává.
  one-verb-changes: Osobu a čas vyjadřuje jen jedno sloveso ze skupiny. Druhé svůj tvar nemění.
  verb-linker: Výraz $1 připojuje sloveso ke slovu, na kterém závisí.
  auxiliary-forms-tense: Pomocné sloveso $1 tvoří spolu s významovým slovesem tvar zvaný $2.
  auxiliary-choice: Každé sloveso má pro minulý čas své pomocné sloveso. Ke slovesu $1 patří $2.
  helper-carries-tense: V otázce a záporu je nutné pomocné sloveso $1, které vyjadřuje čas místo významového slovesa.
  negative-verb: Výraz $1 je záporné sloveso. Plní úlohu slovesa a zároveň popírá.
  negative-in-verb: Zápor je součástí slovesa, takže zvláštní slovo není potřeba.
  negative-concord: Výraz $1 sám k záporu nestačí. Záporné musí být i sloveso.
  single-negative: Výraz $1 už dělá větu zápornou, takže se další zápor nepřidává.
  split-verb: Výraz $1 je jedno sloveso o dvou částech, které mohou ve větě stát odděleně.
  light-verb: Výraz $1 tvoří s dalším slovem jedno sloveso. Význam nese to druhé slovo.
  compound-verb-nuance: Za jiným slovesem ztrácí $1 vlastní význam a vyjadřuje dokončení, směr nebo to, komu děj prospívá.
  perfective-for-whole: Tento slovesný tvar podává děj jako jeden ukončený celek.
  imperfective-for-ongoing: Tento slovesný tvar podává děj jako probíhající nebo opakovaný, bez ohledu na jeho konec.
  perfect-for-result: Tento tvar se ohlíží za něčím, co se stalo a na čem stále záleží.
  present-for-habit: Tento slovesný tvar říká, co se děje pravidelně nebo co platí obecně.
  present-for-future: Přítomný čas může vyjádřit budoucnost, je-li doba jasná ze zbytku věty.
  present-for-continuing: Co začalo dříve a dosud trvá, vyjadřuje se přítomným časem.
  perfect-for-continuing: Co začalo dříve a dosud trvá, vyjadřuje se perfektem, nikoli přítomným časem.
  tense-matches-time: Čas slovesa musí odpovídat době, kterou určuje zbytek věty.
  new-situation: Výraz $1 ukazuje, že se situace změnila a věci se teď mají jinak než dřív.
  lasting-state: Výraz $1 vyjadřuje stav, který trvá i po ději, jímž vznikl.
  subjunctive-for-unreal: Pro to, co se nepodává jako fakt, ale jako přání, pochybnost nebo představa, má sloveso zvláštní tvar.
  hearsay-form: Tento slovesný tvar ukazuje, že mluvčí věc neviděl, ale slyšel o ní nebo si ji odvodil.
  linking-verb-form: Tvar $1 připojuje tento děj k dalšímu slovesu, které vyjadřuje čas za obě.
  motion-verb-kind: Slovesa pohybu se liší podle způsobu dopravy nebo podle toho, zda se cesta opakuje. Sem patří $1.
  actor-voice: Tento slovesný tvar staví do středu věty toho, kdo jedná.
  object-voice: Tento slovesný tvar staví do středu věty osobu nebo věc, kterou děj zasahuje.
  transitive-pair: Výraz $1 se užívá, když se něco děje samo, a $2, když to někdo způsobí.
  be-for-identity: Výraz $1 spojuje osobu nebo věc s tím, kým nebo čím je.
  be-for-state: Výraz $1 říká, v jakém stavu nebo kde někdo či něco je, a ne čím je.
  animate-or-thing: Pro živé bytosti použijte $1, pro věci $2.
  vowel-harmony: Samohláska v koncovce nebo částici se přizpůsobuje předchozím samohláskám.
  form-by-next-sound: Podoba $1 se volí podle první hlásky následujícího slova.
  form-by-previous-sound: Podoba $1 se volí podle hlásky, která jí předchází.
  stem-changes: Slovo $1 se mění i uvnitř, nejen na konci, proto se jeho tvary učte jednotlivě.
  contraction: Když se setká $1 a $2, splynou v jedno slovo.
  polite-you: Výrazem $1 se na někoho obracíte s úctou, třeba na cizího nebo staršího člověka.
  polite-ending: Výraz $1 vyjadřuje zdvořilost k posluchači a význam nemění.
  honorific-form: Výraz $1 vyjadřuje úctu k tomu, o kom se mluví. O sobě ho nepoužívejte.
  humble-form: Výrazem $1 mluvíte skromně o sobě a svých blízkých, a tím prokazujete úctu druhému.
  kin-term-as-pronoun: Lidé se označují slovem, které odpovídá jejich věku a vzájemnému vztahu. Zde je to $1.
  subject-in-verb: O koho jde, je poznat už z tvaru slovesa, a tak se zájmeno v podmětu přidává jen pro důraz.
  left-unsaid: Co je jasné ze situace, to se neříká.
  no-verb-be: Sloveso být tu není potřeba. Stačí postavit obě části vedle sebe.
  time-from-context: Sloveso se podle času nemění. Kdy se děj odehrává, ukazují časové výrazy nebo situace.
  impersonal-no-subject: Tato věta popisuje situaci, v níž nikdo nejedná, a proto nemá podmět.
  no-linker-needed: Věty prostě stojí vedle sebe. Jak spolu souvisejí, vyplývá z jejich pořadí a smyslu.
  verb-singular-before-subject: Sloveso, které stojí před podmětem, zůstává v jednotném čísle bez ohledu na počet. Shoduje se jen v rodu.
  number-opposite-gender: Číslovky od tří do deseti mají u jmen mužského rodu ženskou koncovku a u jmen ženského rodu ji ztrácejí.
  subjunctive-for-future: Po výrazu $1 se děj, který teprve nastane, vyjadřuje konjunktivem, ne běžným přítomným nebo budoucím časem.
  form-of-word: Slovo $1 má pro toto užití zvláštní tvar $2.
  person-ending-on: Koncovka, která vyjadřuje osobu, se tu připojuje k výrazu $1.
  subject-as-owner: Ve větě tohoto druhu se podmět označuje jako vlastník a sloveso dostává odpovídající přivlastňovací koncovku.
  neutral-degree-word: Samotné přídavné jméno naznačuje srovnání. Výraz $1 z něj dělá prosté tvrzení a nemusí znamenat velmi.
  sums-up-before-verb: Výraz $1 shrnuje všechny osoby, věci nebo případy uvedené před ním a stojí před slovesem.
  result-reachable: Výraz $1 mezi dějem a jeho výsledkem říká, zda lze výsledku dosáhnout.
  verb-partner-position: Předpona nebo slovo, které tvoří se slovesem celek, stojí obvykle těsně před ním. Při záporu, zdůrazněném slově nebo rozkazu se přesouvá za ně.
  verb-marks-definite-object: Sloveso má dvě řady koncovek. Jednu pro určitý předmět, druhou pro jakýkoli jiný nebo žádný.
  word-needed: Bez výrazu $1 je tato vazba neúplná.
  word-not-needed: Ostatní slova už stačí, takže výraz $1 je tu navíc.
  fixed-pair: Výrazy $1 a $2 tvoří dvojici. Jeden si žádá druhý.
  fixed-expression: Spojení $1 je ustálené. Naučte se ho jako celek a neměňte slova ani jejich pořadí.
  verb-takes-preposition: Výraz $1 se se svým doplněním pojí pomocí $2. Učte se obojí najednou.
  verb-takes-direct-object: Sloveso $1 se s předmětem pojí přímo, bez předložky.
  word-for-this-sense: Pro tento význam je třeba $1. Podobný výraz $2 se užívá v jiných situacích.
  form-needed: Tato vazba vyžaduje tvar zvaný $1.
  form-matches-speaker: Toto slovo závisí na tom, kdo mluví, například zda muž, nebo žena.
  form-matches-listener: Tvar musí odpovídat tomu, koho oslovujete – jeho rodu, počtu osob i tomu, jak dobře se znáte.
  negation-with: Ve větě tohoto druhu se zápor tvoří pomocí $1.
  negation-around-verb: Zápor má dvě části. Před slovesem stojí $1 a za ním $2.
  question-with: Přidáním $1 vznikne z oznamovací věty otázka, na kterou se odpovídá ano, nebo ne.
  question-by-intonation: Otázka může mít stejný slovosled jako oznamovací věta. Pozná se jen podle intonace nebo otazníku.
  question-by-alternatives: Zeptejte se tak, že nabídnete kladnou i zápornou podobu zároveň, jako ve spojení $1.
  have-with: Výraz $1 říká, že někdo něco má. Vlastník je podmětem a věc předmětem.
  have-as-existence: Že někdo něco má, vyjádříte pomocí $1. Doslova říkáte, že věc je u vlastníka nebo pro něj.
  existence-with: Výraz $1 říká, že něco existuje nebo že to někde je.
  absence-with: Výraz $1 říká, že něco někde není nebo že to někdo nemá.
  like-with: U výrazu $1 je podmětem ten, kdo má něco rád, a předmětem to, co má rád.
  liked-thing-is-subject: U výrazu $1 je podmětem věc, která se někomu líbí nebo kterou chce, a ne dotyčná osoba.
  want-with: Výraz $1 říká, co chce někdo mít nebo dělat.
  command-form: Chcete-li někomu říct, co má udělat, použijte rozkazovací způsob. Posluchače není třeba jmenovat.
  negative-command-with: Chcete-li někomu říct, aby něco nedělal, použijte $1.
  suggestion-with: Výraz $1 vybízí ke společné činnosti.
  ability-with: Výraz $1 říká, že někdo něco může nebo dokáže.
  skill-or-possibility: Výraz $1 se užívá pro naučenou dovednost a $2 pro to, co dovolují okolnosti.
  past-with: Výraz $1 ukazuje, že se děj už odehrál.
  past-negation-with: Chcete-li říct, že se něco nestalo, použijte $1.
  future-with: Výraz $1 ukazuje, že děj teprve nastane.
  plan-with: Výraz $1 podává děj jako něco, co má někdo v úmyslu.
  progressive-with: Výraz $1 ukazuje, že děj v danou chvíli právě probíhá.
  simple-form-for-progress: Běžný slovesný tvar vyjadřuje i právě probíhající děj. Upřesnit to může časový výraz.
  adverb-with: Pomocí $1 se z vlastnosti stává způsob, jak se něco dělá.
  comparative-with: Výraz $1 ukazuje, že jeden má určité vlastnosti více než druhý.
  than-with: Výraz $1 uvádí, s čím se něco srovnává.
  superlative-with: Výraz $1 vybírá toho, kdo má určité vlastnosti nejvíce.
  equality-with: Výraz $1 říká, že dvě osoby nebo věci mají určitou vlastnost ve stejné míře.
  necessity-with: Výraz $1 říká, že je něco nutné udělat.
  advice-with: Výraz $1 podává děj jako dobrý nápad, ne jako povinnost.
  reason-with: Výraz $1 označuje důvod. Druhá část říká, co se jím vysvětluje.
  contrast-with: Výraz $1 spojuje dvě myšlenky, z nichž druhá odporuje tomu, co naznačuje první.
  consequence-with: Výraz $1 vede od skutečnosti k tomu, co z ní plyne.
  request-with: Výraz $1 mění rozkaz ve zdvořilou žádost.
  experience-with: Výraz $1 se týká toho, zda se něco někdy v životě stalo.
  already-with: Výraz $1 říká, že se něco už stalo, možná dřív, než se čekalo.
  still-with: Výraz $1 říká, že situace beze změny trvá.
  not-yet-with: Výraz $1 se užívá, když se něco dosud nestalo, ale stále se to čeká.
  that-clause-with: Výraz $1 dělá z celé věty obsah toho, co někdo říká, myslí si nebo ví.
  when-with: Výraz $1 určuje pomocí jedné události, kdy nastává druhá.
  relative-with: Výraz $1 připojuje k podstatnému jménu vztažnou větu a pomáhá určit, o koho nebo o co jde.
  relative-word-form: Vztažné zájmeno se shoduje s podstatným jménem, ale jeho pád se řídí úlohou ve vlastní větě.
  relative-by-verb-form: Díky slovesnému tvaru $1 může podstatné jméno rozvíjet celá věta bez vztažného zájmena.
  relative-correlative: Výraz $1 uvozuje vztažnou větu a $2 na ni odkazuje ve větě hlavní.
  condition-with: Výraz $1 označuje podmínku, která se skutečně může splnit. Druhá věta udává následek.
  unless-with: Výraz $1 označuje jediný případ, kdy by hlavní sdělení neplatilo.
  as-long-as-with: Výraz $1 říká, že jedno platí, pokud platí druhé.
  background-and-event: Výraz $1 ukazuje, co právě probíhalo, a $2 událost, která přitom nastala.
  before-with: Výraz $1 označuje pozdější děj. Hlavní událost nastává před ním.
  after-with: Výraz $1 označuje děj, který skončí dřív. Hlavní událost nastává po něm.
  purpose-with: Výraz $1 označuje účel děje, tedy cíl, kterého chce někdo dosáhnout.
  purpose-for-other-with: Výraz $1 označuje účel s vlastním podmětem. Někdo jedná, aby se mohlo stát něco jiného.
  reported-tense-shifts: Když tlumočíte, co bylo řečeno dříve, posouvá se sloveso o krok do minulosti.
  reported-tense-stays: V nepřímé řeči zůstává čas, který mluvčí původně použil.
  indirect-question-with: Výraz $1 označuje otázku vloženou do jiné věty.
  indirect-question-order: Otázka vložená do jiné věty má slovosled vedlejší věty, ne přímé otázky.
  ask-someone-with: Výraz $1 označuje děj, o který někoho žádáte nebo který mu ukládáte.
  duration-with: Výraz $1 označuje, jak dlouho něco trvá.
  since-with: Výraz $1 počítá čas od chvíle, kdy něco začalo, až dosud.
  past-habit-with: Výraz $1 říká, co se v minulosti dělo pravidelně a dnes už se dít nemusí.
  start-stop-with: Výraz $1 se pojí s dějem a říká, že začíná, pokračuje nebo končí.
  become-with: Výraz $1 vyjadřuje přechod do nového stavu.
  passive-with: S výrazem $1 věta říká, co se s někým nebo s něčím děje. Původce nemusí být uveden.
  agent-with: Výraz $1 označuje původce děje ve větě, která mluví o tom, koho děj zasahuje.
  people-in-general-with: Výraz $1 říká, co dělají lidé obecně, a nikoho přitom nejmenuje.
  possibility-with: Výraz $1 podává něco jako možné, nikoli jisté.
  deduction-with: Výraz $1 označuje závěr, který mluvčí vyvozuje z toho, co ví.
  seeming-with: Výraz $1 vyjadřuje dojem a netvrdí, že jde o skutečnost.
  too-much-with: Výraz $1 říká, že něco překračuje správnou míru.
  enough-with: Výraz $1 říká, že něco dosahuje potřebné míry.
  although-with: Výraz $1 připouští skutečnost, které navzdory hlavní sdělení platí.
  unreal-condition-with: Výraz $1 označuje podmínku, která je jen myšlená a neodpovídá skutečnosti.
  unreal-result-with: Výraz $1 ukazuje, co by nastalo, kdyby se věci měly jinak.
  past-form-for-unreal: Minulý tvar tu nevyjadřuje minulost, ale odstup od skutečnosti.
  wish-with: Výraz $1 vyjadřuje přání, aby se věci měly jinak, než se mají.
  unreal-past-with: Výraz $1 uvádí představu minulosti, která nenastala a kterou už nelze změnit.
  should-have-with: Výraz $1 zpětně říká, co by bylo bývalo správné, a naznačuje, že se to nestalo.
  have-done-with: Výraz $1 ukazuje, že podmět práci zařídí a udělá ji někdo jiný.
  causative-with: Výraz $1 ukazuje, že někdo nebo něco přiměje druhého jednat.
  permission-with: Výraz $1 ukazuje, že někdo něco smí.
  degree-result-with: Výraz $1 spojuje vysokou míru něčeho s následkem, který přináší.
  the-more-with: Výraz $1 označuje jednu změnu a $2 druhou, která s ní drží krok.
  in-step-with: Výraz $1 ukazuje, že se jedna věc mění spolu s druhou.
  earlier-past-with: Výraz $1 ukazuje, že se to stalo už před jiným okamžikem v minulosti.
  as-soon-as-with: Výraz $1 ukazuje, že jedna událost následuje bezprostředně po druhé.
  until-with: Výraz $1 označuje okamžik, do kterého něco trvá.
  empty-negative: Ve spojení s výrazem $1 má sloveso zápor, který patří k vazbě a nic nepopírá.
  not-only-with: Výraz $1 říká, že první věc není všechno, a $2 přidává další.
  either-or-with: Výraz $1 předkládá možnosti, z nichž má platit jedna.
  neither-nor-with: Výraz $1 postupně vylučuje každou z uvedených možností.
  whose-with: Výraz $1 popisuje osobu nebo věc pomocí něčeho, co k ní patří.
  where-clause-with: Výraz $1 popisuje místo pomocí toho, co se tam děje.
  extra-information: Tato část jen mimochodem něco dodává. K určení, o koho nebo o co jde, není nutná.
  instead-with: Výraz $1 označuje to, od čeho se upouští ve prospěch něčeho jiného.
  without-doing-with: Výraz $1 označuje děj, ke kterému při hlavním ději nedojde.
  preference-with: Výraz $1 porovnává dvě možnosti a ukazuje, které se dává přednost.
  hearsay-with: Výraz $1 tlumočí, co se říká nebo soudí, a neručí za to.
  demand-takes-form: Co se doporučuje nebo požaduje, ještě není skutečností, a proto má sloveso tvar zvaný $1.
  whereas-with: Výraz $1 staví vedle sebe dvě skutečnosti, aby vynikl jejich rozdíl.
  despite-with: Výraz $1 označuje překážku, která na výsledku nic nemění.
  even-if-with: Výraz $1 uvádí myšlený případ a říká, že výsledek by zůstal stejný.
  single-out-with: Výraz $1 vytýká jednu část věty – právě tuto, a žádnou jinou.
  lead-up-with: Část s výrazem $1 vzbudí očekávání a zbytek věty přinese to hlavní.
  no-matter-with: Výraz $1 nechává míru nebo volbu otevřenou. Výsledek je pokaždé stejný.
  whether-or-not-with: Výraz $1 zahrnuje obě možnosti a říká, že ani jedna výsledek nezmění.
  mixed-condition: Podmínka uvádí představu jiné minulosti a následek říká, jak by se věci měly teď.
  past-deduction-with: Výrazem $1 se z toho, co je známo teď, usuzuje, co se asi stalo dříve.
  accompanying-with: Výraz $1 označuje děj nebo stav, který provází děj hlavní.
  shared-subject: Tato zkrácená věta nemá vlastní podmět. Sdílí ho s hlavním slovesem.
  action-as-noun-with: Výraz $1 zachází s dějem jako s podstatným jménem, takže může být podmětem nebo předmětem.
  formal-link-with: Výrazem $1 se formálně uvádí důvod sdělení nebo věc, které se týká.
  tendency-with: Výraz $1 říká, že se něco stává často, ale netvrdí, že vždy.
  partial-denial-with: Výraz $1 popírá jen část tvrzení nebo jeden jeho výklad. Zbytek může platit.
  provided-with: Výraz $1 stanoví požadavek. Dohoda platí jen tehdy, je-li splněn.
  in-case-with: Výraz $1 označuje něco, co by se mohlo stát a na co je dobré se připravit.
  otherwise-with: Výraz $1 uvádí, co se stane, pokud se neudělá to, co bylo právě řečeno.
  only-after-with: Výraz $1 zdůrazňuje, že se něco děje až v tu chvíli, a ne dřív.
  as-if-with: Výraz $1 přirovnává situaci k jiné, pouze myšlené.
  just-as-with: Výraz $1 uvádí obdobu. Co platí v jednom případě, platí i ve druhém.
  let-alone-with: Výraz $1 spojuje dva případy. Je-li sporný už jeden, druhý nepřipadá v úvahu.
  far-from-with: Výraz $1 odmítá určitý popis a naznačuje, že pravdě je bližší opak.
  not-so-much-with: Výraz $1 porovnává dva popisy a jeden odsouvá ve prospěch přesnějšího.
  double-negative: Dva zápory se tu ruší a vzniká opatrné nebo důrazné kladné tvrzení.
  understatement-with: Výraz $1 říká věc zdrženlivě a nechává posluchače, aby si domyslel něco mnohem silnějšího.
  rhetorical-question: Tato otázka nečeká odpověď. Dává najevo, že odpověď je zřejmá.
  parallel-halves: Obě poloviny mají stejnou stavbu, takže vyniknou slova, kterými se liší.
  formal-duty-with: Ve formálních textech stanoví výraz $1, co je někdo povinen udělat.
  formal-right-with: Ve formálních textech uvádí výraz $1, k čemu je někdo oprávněn.
  remote-condition-with: Výraz $1 formálně uvádí případ, který je nepravděpodobný, ale možný.
  extent-with: Výraz $1 se netýká toho, zda něco platí, ale do jaké míry.
  deny-inference-with: Výraz $1 skutečnost nepopírá, ale odmítá závěr, který by z ní někdo mohl vyvodit.
  soften-with: Výraz $1 tvrzení zmírňuje a nechává prostor pro názor druhého.
  tactful-refusal-with: Výraz $1 podává odmítnutí s lítostí nebo jako věc okolností, ne jako neochotu.
  literary-form: Výraz $1 patří do formálního nebo knižního jazyka. V běžné řeči se užívá prostší podoba.
  foreshadow-with: Výraz $1 hledí z okamžiku v minulosti dopředu na to, co mělo teprve přijít.
  nested-clauses: Jedna věta je vložena do druhé. Každá má svůj slovosled a v té větší vystupuje jako jeden celek.
  were-it-not-with: Výrazem $1 si jednu věc odmyslíme, aby se ukázalo, že právě ona rozhodla.
  on-the-verge-with: Výraz $1 nás přenáší do chvíle těsně před tím, než se něco stane.
  nearly-with: Výraz $1 říká, že se něco málem stalo, ale nakonec k tomu nedošlo.
  repeat-left-out: Slova, která by se jen opakovala, se vynechávají. Posluchač si je doplní z druhé poloviny.
  stand-in-word: Výraz $1 zastupuje slova, která už zazněla, takže se nemusí opakovat.
  former-latter-with: Výraz $1 odkazuje na první ze dvou zmíněných věcí a $2 na druhou.
  respectively-with: Výraz $1 přiřazuje k sobě dva výčty podle pořadí – první k prvnímu, druhé k druhému.
  concede-return-with: Výrazem $1 mluvčí něco připouští a výrazem $2 se vrací k tomu, co chce opravdu říct.
  all-the-more-with: Výraz $1 říká, že z určitého důvodu něco platí ještě více, než by platilo jinak.
