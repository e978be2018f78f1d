labels:
  DEFINITE: a, az
  INDEFINITE: egy, valamennyi
  SINGULAR: egyes szám
  PLURAL: többes szám
  DUAL: kettes szám
  MASCULINE: hímnem
  FEMININE: nőnem
  NEUTER: semlegesnem
  COMMON_GENDER: közös nem
  ANIMATE: élő
  INANIMATE: élettelen
  NOUN_CLASS: főnévi osztály
  CLASSIFIER: számlálószó
  FIRST_PERSON: első személy
  SECOND_PERSON: második személy
  THIRD_PERSON: harmadik személy
  INCLUSIVE: a hallgatóval együtt
  EXCLUSIVE: a hallgató nélkül
  SUBJECT: alany
  OBJECT: tárgy
  TOPIC: téma
  FOCUS: fókusz
  EMPHASIS: nyomaték
  CONTRAST: ellentét
  NOMINATIVE: alanyeset
  ACCUSATIVE: tárgyeset
  GENITIVE: birtokos eset
  DATIVE: részes eset
  INSTRUMENTAL: eszközhatározói eset
  LOCATIVE: helyhatározói eset
  PREPOSITIONAL: elöljárós eset
  ABLATIVE: távolító eset
  VOCATIVE: megszólító alak
  PARTITIVE: részelő eset
  ERGATIVE: a cselekvő esete
  OBLIQUE: függő eset
  COMITATIVE: valakivel együtt
  ABESSIVE: nélkül
  INESSIVE: -ban, -ben
  ELATIVE: -ból, -ből
  ILLATIVE: -ba, -be
  ADESSIVE: valaminél, valamin
  ALLATIVE: valamihez, valamire
  SUPERESSIVE: -on, -en, -ön
  SUBLATIVE: -ra, -re
  DELATIVE: -ról, -ről
  ESSIVE: -ként
  TRANSLATIVE: -vá, -vé
  TERMINATIVE: -ig
  POSSESSIVE: birtokos alak
  CONSTRUCT: kapcsolt főnévi alak
  EZAFE: kapcsoló magánhangzó
  PRESENT: jelen idő
  PAST: múlt idő
  FUTURE: jövő idő
  PERFECT: perfektum
  PAST_PERFECT: régmúlt
  IMPERFECT: folyamatos múlt
  AORIST: egyszerű múlt
  PROGRESSIVE: folyamatos alak
  HABITUAL: szokásos cselekvés
  PERFECTIVE: befejezett
  IMPERFECTIVE: folyamatos vagy ismétlődő
  EXPERIENTIAL: múltbeli tapasztalat
  RESULTATIVE: eredmény
  DURATIVE: tartós állapot
  CHANGE_OF_STATE: új helyzet
  DIRECTIONAL: irány
  INDICATIVE: kijelentő mód
  SUBJUNCTIVE: kötőmód
  CONDITIONAL: feltételes mód
  IMPERATIVE: felszólító mód
  JUSSIVE: jusszívusz
  OPTATIVE: óhajtó mód
  VOLITIONAL: szándék
  NECESSITATIVE: szükségesség
  POTENTIAL: ható alak
  EVIDENTIAL: hallomás vagy következtetés
  PRESUMPTIVE: feltevés
  INFINITIVE: főnévi igenév
  SUPINE: szupinum
  STEM: szótő
  PARTICIPLE: melléknévi igenév
  GERUND: gerundium
  CONVERB: határozói igenév
  VERBAL_NOUN: igéből képzett főnév
  ATTRIBUTIVE: jelzői alak
  ADVERBIAL: határozói alak
  PASSIVE: szenvedő alak
  CAUSATIVE: műveltető alak
  REFLEXIVE: visszaható
  RECIPROCAL: egymást
  APPLICATIVE: valaki javára
  ACTOR_VOICE: előtérben a cselekvő
  OBJECT_VOICE: előtérben a tárgy
  LOCATIVE_VOICE: előtérben a cél
  COMPARATIVE: középfok
  SUPERLATIVE: felsőfok
  FAMILIAR: bizalmas
  POLITE: udvarias
  HONORIFIC: tiszteleti
  HUMBLE: szerény
  SOFTENER: enyhítő szó
  QUESTION: kérdés
  RELATIVE: aki, amely
  LINKER: kapcsolószó
  QUOTATIVE: idéző szó
  NOMINALIZER: főnevesítő
  NEGATIVE: tagadás
  AUXILIARY: segédige
  COPULA: létige
  PLACEHOLDER: helykitöltő szó
  IMPERSONAL: személytelen
  PARTICLE: partikula
  PART: másik rész

notes:
  subject-first: A tagmondat rendszerint az alannyal kezdődik, így rögtön kiderül, kiről vagy miről van szó.
  subject-before-verb: "Az alany megelőzi az igét: előbb az, hogy ki vagy mi, aztán az, hogy mit csinál."
  subject-after-verb-second: Ha más áll a mondat élén, az ige a második helyen marad, az alany pedig mögé kerül.
  subject-after-verb: Előbb az ige áll, utána az alany mondja meg, kiről vagy miről van szó.
  subject-after-verb-in-question: Kérdésben az alany az ige mögé kerül, ha pedig van segédige, akkor amögé.
  subject-before-complement: Előbb megnevezzük a személyt vagy a dolgot, aztán megmondjuk, hogy micsoda vagy milyen.
  subject-after-complement: Elöl áll a jellemzés, utána az, akire vagy amire vonatkozik.
  new-subject-last: Ha az alany új a hallgatónak, a mondat végére marad.
  existing-thing-after-verb: Ha valaminek a meglétét közöljük, előbb az ige áll, aztán maga a dolog.
  placeholder-subject: $1 az alany helyét tölti ki az ige mellett, de nem nevez meg semmit.
  verb-after-subject: "Az ige az alanyt követi: előbb az, hogy ki vagy mi, aztán az, amit állítunk róla."
  verb-second: A főmondatban az ige a második helyen áll, bármi kerül is az elsőre.
  verb-last: A tagmondatot az ige zárja. A ki, a mit, a hol és a mikor mind előtte áll.
  verb-last-after: $1 után az ige a tagmondat végére kerül.
  verb-last-in-subclause: Mellékmondatban az ige a tagmondat végére kerül.
  verb-first: "A tagmondat rendszerint az igével kezdődik: előbb a történés, aztán a szereplők."
  verb-first-no-subject: Itt nincs kitett alany, így a tagmondat rögtön az igével kezdődhet.
  verb-first-after-clause: Az első helyet a kezdő mellékmondat foglalja el, ezért a főmondat igéje rögtön utána jön.
  verb-first-in-question: Az élen álló ige jelzi, hogy a kérdésre igennel vagy nemmel lehet felelni.
  verb-first-in-command: A felszólítás az igével kezdődik, így a hallgató rögtön tudja, mi a teendő.
  verb-after-question-word: Elöl áll a kérdő kifejezés, közvetlenül utána pedig az ige.
  verb-after-opener: A kezdő kifejezés adja a kiindulópontot, utána az ige mondja meg, mi történik.
  verb-after-linker: A tagmondatot a kötőszó nyitja, az ige pedig úgy követi, mint az egyszerű kijelentésben.
  verb-before-object: Előbb az ige áll, utána a jelentését kiegészítő szavak.
  verb-after-object: Előbb az ige jelentését kiegészítő szavak állnak, utánuk maga az ige.
  verb-before-clause: "Előbb az ige áll: ez vezeti be a gondolatot kiegészítő tagmondatot."
  verb-before-new-subject: Ha a mondat új személyt vagy dolgot mutat be, előbb az ige áll, és ez készíti elő.
  verb-before-subject-after: Ha a tagmondat élén $1 áll, az ige az alany elé kerül.
  verb-first-in-condition: Az élen álló ige kötőszó nélkül is jelzi, hogy ez a tagmondat feltétel.
  verb-after-experiencer: Elöl áll az, aki érez valamit, vagy akinek kell, illetve van valamije, utána jön az ige.
  second-verb-last: Az igének csak az első része áll elöl. A többi a tagmondat végére kerül.
  second-verb-follows: Előbb az első ige áll, utána a jelentését kiegészítő rész.
  helper-before-verb: A segédige megelőzi a cselekvést megnevező igét.
  helper-after-verb: Előbb a cselekvést nevezzük meg. Az utána álló segédige időt, képességet, szükségességet vagy viszonyulást fejez ki.
  main-verb-before-helper: A cselekvést megnevező ige megelőzi a segédigét.
  verbs-together: Az igealak részei egymás mellett állnak, és egy egységet alkotnak.
  verbs-in-time-order: "Az egymást követő igék az események sorrendjében állnak: ami előbb történik, azt mondjuk előbb."
  result-after-verb: Előbb a cselekvés áll, utána az eredményét vagy irányát jelölő szó.
  verb-partner-position: Az igekötő vagy az igével egységet alkotó más szó rendszerint közvetlenül a ragozott ige előtt áll. Tagadás, kiemelt szó vagy felszólítás esetén mögé kerül.
  object-after-verb: "A tárgy az igét követi: előbb a cselekvés, aztán az, akire vagy amire irányul."
  object-before-verb: "A tárgy megelőzi az igét: előbb az, akire vagy amire a cselekvés irányul, aztán maga a cselekvés."
  object-between-verbs: Az igealak két része keretet alkot, a tárgy pedig ezen belül áll.
  object-after-subject: A cselekvőt rendszerint előbb nevezzük meg, mint azt, akire vagy amire a cselekvés irányul.
  object-after-receiver: Előbb azt mondjuk meg, ki kap valamit, aztán azt, hogy mit.
  object-before-receiver: Előbb azt nevezzük meg, amit adunk, aztán azt, akinek vagy aminek.
  object-before-verb-with: $1 az ige elé hozza a tárgyat, az ige pedig megmondja, mi történik vele.
  receiver-before-object: A címzettet előbb nevezzük meg, mint azt, amit adunk, mutatunk vagy mondunk neki.
  receiver-after-object: Előbb a dolgot nevezzük meg, aztán azt, aki kapja.
  receiver-after-verb: A cselekvés címzettje az ige után áll.
  receiver-before-verb: A cselekvés címzettje az ige előtt áll.
  pronoun-before-verb: A rövid, hangsúlytalan névmás akkor is az ige elé kerül, ha a főnév mögötte állna.
  pronoun-attached-after-verb: Ennél az igealaknál a rövid névmás az ige után áll, és hozzásimul.
  pronoun-early: A rövid névmás már ismert dologra utal, ezért előre, az új részletek elé kerül.
  clitic-second: Rövid, hangsúlytalan szóval nem kezdődhet tagmondat. A helye az első szó vagy kifejezés után van.
  clitic-cluster: A rövid, hangsúlytalan szavak az előző szóhoz simulnak, és kötött sorrendben állnak.
  complement-after-verb: Az ige után áll, hogy valaki vagy valami micsoda, milyen, vagy mivé válik.
  complement-before-verb: Az ige előtt áll, hogy valaki vagy valami micsoda, milyen, vagy mivé válik.
  complement-after-subject: A jellemzés azt követi, akire vagy amire vonatkozik.
  complement-first: A tagmondat a jellemzéssel kezdődik, mert ez a mondanivaló lényege.
  complement-after-object: Előbb a tárgyat nevezzük meg, aztán azt, hogy micsoda, mivé válik, vagy minek hívják.
  topic-first: A mondat előbb megnevezi, miről szól, aztán állít róla valamit.
  topic-before-comment: A téma megelőzi azt, amit mondunk róla, akkor is, ha előtte más szavak vázolják a helyzetet.
  subject-after-topic: A téma adja a keretet, az alany pedig megnevezi, ezen belül kiről vagy miről van szó.
  focus-before-verb: Közvetlenül az ige előtt áll az új vagy a legfontosabb információ.
  verb-after-focus: Az ige közvetlenül a főhangsúlyos rész után áll.
  focus-last: Ami már ismert, előre kerül, az új vagy fontos rész pedig a végére marad.
  emphasis-first: A mondat élére tett rész nyomatékot kap, vagy szembekerül valami mással.
  experiencer-first: Elöl áll az, aki érez valamit, vagy akinek kell, illetve van valamije, bár nem ő a nyelvtani alany.
  experiencer-before-verb: Az érintett személy megelőzi az érzést, szükséget vagy birtoklást kifejező szót.
  experiencer-after-verb: Előbb az érzés, a szükség vagy az állapot áll, utána az, akit érint.
  thing-after-experiencer: Előbb a személyt nevezzük meg, aztán azt, amije van, ami tetszik vagy kell neki.
  doer-after-verb: A cselekvő az ige után áll, akkor is, ha a mondat másról szól.
  doer-before-verb: A cselekvő az ige előtt áll, akkor is, ha nem ő a nyelvtani alany.
  time-first: Az időhatározó a tagmondat élére kerülhet, és keretet ad a folytatásnak.
  time-before-verb: Előbb az időt adjuk meg, aztán azt, hogy mi történik, vagy mi a helyzet.
  time-after-verb: Az időhatározó az ige után áll, hacsak nem hozzuk előre, hogy keretet adjon.
  time-after-subject: Az időhatározó elöl áll, rögtön az után, akiről vagy amiről a mondat szól.
  time-before-place: Ha mindkettő szerepel, az idő rendszerint megelőzi a helyet.
  frequency-before-verb: A gyakoriságot jelölő, illetve a „már”, „még” jelentésű rövid szavak a főige előtt állnak.
  frequency-after-verb: A gyakoriságot jelölő, illetve a „már”, „még” jelentésű rövid szavak a ragozott ige után állnak.
  duration-after-verb: Az ige után áll, hogy meddig vagy hányszor történik valami.
  place-first: A helyhatározó a tagmondat élére kerülhet, és megadja a színhelyet.
  place-after-verb: Előbb az ige áll, utána az, hogy hol, hová vagy honnan.
  place-before-verb: Az ige előtt áll, hogy hol, hová vagy honnan.
  place-before-time: "A hely rendszerint megelőzi az időt: előbb a hol, aztán a mikor."
  place-after-subject: Előbb megnevezzük a személyt vagy a dolgot, aztán a helyet.
  destination-after-verb: Az a hely, ahová valaki vagy valami eljut, a cselekvés eredményeként az ige után áll.
  manner-after-verb: Előbb a cselekvést nevezzük meg, aztán azt, hogy hogyan, miért, mennyire vagy kivel.
  manner-before-verb: Az ige előtt áll, hogy hogyan, miért, mennyire vagy kivel.
  manner-after-object: Az ige és a tárgya együtt marad, a körülmények utánuk következnek.
  manner-after-subject: Mivel az ige kimarad, a módot jelölő szavak közvetlenül az alanyt követik.
  manner-first: Az ok vagy a körülmény a tagmondat élére kerülhet, és hátteret ad a folytatásnak.
  detail-before-description: A jellemzést fokozó vagy pontosító szavak előtte állnak.
  detail-after-description: Előbb a jellemzés áll, utána az azt fokozó vagy pontosító szavak.
  detail-between-verbs: A cselekvés részletei az igealak két része alkotta kereten belül állnak.
  coverb-before-verb: Az a rész, amelyben $1 áll, előkészíti a fő cselekvést vagy jellemzést, ezért megelőzi.
  standard-before-adjective: Előbb azt nevezzük meg, amihez hasonlítunk, aztán a tulajdonságot.
  standard-after-adjective: Előbb a tulajdonságot nevezzük meg, aztán azt, amihez hasonlítunk.
  comparison-first: Ha két dolog együtt változik, mindkét tagmondat a fokozást kifejező szavakkal kezdődik.
  long-phrase-last: A hosszú vagy utólag hozzátoldott rész a végére maradhat, így a mondat magja egyben marad.
  question-word-first: A tagmondat a kérdőszóval kezdődik, így rögtön kiderül, mire kérdezünk.
  question-word-in-place: A kérdőszó nem kerül előre. Ott áll, ahol a válasz állna.
  question-word-before-verb: A kérdőszó közvetlenül az ige előtt áll, ahová a főhangsúly esik.
  question-particle-first: $1 a tagmondat élén áll, és kérdéssé teszi.
  question-particle-last: $1 a mondat végén kérdést jelöl. A többi szó sorrendje nem változik.
  question-particle-after-focus: $1 kérdést jelöl, és rögtön az után a szó után áll, amelyre kérdezünk.
  negation-before-verb: A tagadószó a tagadott ige előtt áll.
  negation-after-verb: A tagadószó a ragozott ige után áll.
  negation-before-verb-in-subclause: Mellékmondatban a tagadószó az ige elé kerül.
  negation-before-denied: A tagadószó közvetlenül a tagadott rész előtt áll.
  negation-after-denied: Előbb megnevezzük a dolgot vagy a tulajdonságot, utána jön a tagadószó.
  negation-first: A tagadószó a tagmondat élén áll, és tagadja a folytatást.
  negation-last: A tagadószó a végén áll, és tagadja, ami előtte elhangzott.
  verb-after-negation: Előbb a tagadószó áll, utána a tagadott ige.
  adverb-before-verb: Az állítást szűkítő vagy árnyaló rövid szó a cselekvés vagy a jellemzés előtt áll.
  adverb-after-verb: Az állítást szűkítő vagy árnyaló rövid szó a ragozott ige után áll.
  comment-first: A beszélő véleményét kifejező szó az egész állítás elé kerülhet.
  particle-first: $1 a tagmondat élén áll, és jelzi, miféle közlés következik.
  particle-second: $1 nem állhat a tagmondat élén. Az első szót vagy kifejezést követi.
  particle-last: $1 a végén áll, és árnyalja mindazt, ami előtte elhangzott.
  particle-before-focus: $1 közvetlenül a kiemelt rész előtt áll. Ha máshová kerül, megváltozik a jelentés.
  particle-after-focus: $1 közvetlenül a kiemelt rész után áll. Ha máshová kerül, megváltozik a jelentés.
  marker-before-verb: $1 az ige előtt jelzi, mikor történik a cselekvés, vagy hol tart.
  marker-after-verb: $1 az ige után jelzi, hogy a cselekvés lezárult, folyik, vagy még hátravan.
  response-first: A köszönés, a reakció vagy a rövid válasz elöl áll, a mondattól elkülönülve.
  address-first: Az elöl álló megszólítás felkelti a figyelmet. Magának a mondatnak nem része.
  address-last: A megszólítás a mondanivaló után, a mondat végén is állhat.
  courtesy-before-verb: Az udvariassági szó az ige előtt áll, és már az elején enyhíti a kérést.
  courtesy-last: A végén álló udvariassági szó az egész mondatot udvariassá teszi.
  tag-last: A mondat végére tett rövid kérdés egyetértést vár a hallgatótól.
  aside-after-phrase: A közbevetés azt a részt követi, amelyre vonatkozik. A mondat nélküle is teljes.
  fragment-alone: A rövid válaszhoz vagy felkiáltáshoz nem kell teljes mondat. A többi kiderül a helyzetből.
  linker-first: A kötőszó a tagmondat élén áll, és megmutatja, hogyan kapcsolódik az a többihez.
  linker-last: A kötőszó a tagmondat végén áll, és az egészet a mondat többi részéhez kapcsolja.
  linker-between-clauses: Ez a szó két egyenrangú állítást köt össze, és közöttük áll. Mindkettő megtartja a szórendjét.
  linker-opens-sentence: A mondat eleji kötőszó az előzményekhez kapcsolja az állítást.
  linker-after-subject: Ez a kötőszó a tagmondat belsejében áll, az után, akiről vagy amiről szó van.
  linker-after-verb: Ez a kötőszó nem a tagmondat élén, hanem az ige után áll.
  linker-before-verb: Ez a kötőszó az általa bevezetett cselekvés vagy jellemzés előtt áll.
  linker-takes-first-place: $1 foglalja el az első helyet a tagmondatban, ezért rögtön utána az ige jön.
  correlative-opens-main: $1 visszautal az előző tagmondatra, és bevezeti, ami abból következik.
  relative-word-first: A főnévre visszautaló szó a szerepétől függetlenül a vonatkozó mellékmondat élén áll.
  opener-first: $1 a szerepétől függetlenül a tagmondat élén áll, a hozzá tartozó szavakkal együtt.
  relative-after-noun: Előbb megnevezzük a személyt vagy a dolgot, utána jön az azt leíró mellékmondat.
  relative-before-noun: Előbb az egész jelzői mellékmondat áll, utána a főnév, amelyre vonatkozik.
  clause-before-main: A hátteret adó tagmondat áll elöl, és előkészíti a lényeget.
  clause-after-main: Elöl áll a lényeg, ez a tagmondat pedig utána magyarázza vagy kiegészíti.
  content-before-verb: Előbb az áll, amit valaki mond, gondol vagy akar, utána az ezt közlő ige.
  content-after-verb: Amit valaki mond, gondol vagy akar, az a bevezető ige után áll.
  quotative-after-quote: $1 úgy zárja le az idézett szavakat vagy gondolatokat, mint egy kimondott idézőjel.
  converb-before-main: Ez az ige kapcsoló alakban zárja a tagmondatot, jelezve, hogy a fő cselekvés még hátravan.
  infinitive-last: A főnévi igenév a szerkezet végén, az összes bővítménye után áll.
  infinitive-first: Ennek az igealaknak nem kell saját alany. A szerkezet élén áll, a részletek pedig követik.
  reporting-verb-after-quote: Az idézet után az idéző ige megelőzi a beszélőt.
  subject-after-particle: $1 után nem állhat rögtön ige. Előbb az alany jön, főnévként vagy hozzátoldott névmásként.
  verb-after-clitics: Előbb a rövid, hangsúlytalan szavak foglalják el a kötött helyüket, az ige pedig utánuk áll.
  adjective-before-noun: A jelző a főnév előtt áll.
  adjective-after-noun: Előbb a főnév áll, utána a jelzője.
  word-before-noun: $1 az előtt a főnév előtt áll, amelyhez tartozik.
  word-after-noun: $1 az után a főnév után áll, amelyhez tartozik.
  word-before-word: Ha együtt szerepelnek, előbb $1 áll, utána $2.
  owner-before-thing: Előbb a birtokost nevezzük meg, aztán a birtokot.
  owner-after-thing: Előbb a birtokot nevezzük meg, aztán a birtokost.
  definite-known: $1 azt jelzi, hogy a hallgató tudja, kiről vagy miről van szó.
  indefinite-new: $1 olyan személyt vagy dolgot vezet be, amelyet a hallgató még nem ismer.
  definite-ending: Nem külön szó, hanem végződés jelzi, hogy meghatározott, ismert dologról van szó.
  definite-for-general: Az egész fajtát vagy általános fogalmat jelölő főnév határozott alakban áll.
  definite-repeated: Ha a főnév határozott, ezt a jelzőjén is jelölni kell.
  no-article: A főnév nem kap névelőt, ha nem konkrét dolgot, hanem szerepet, anyagot vagy fajtát nevez meg.
  partitive-amount: $1 valaminek nem az egészét, hanem meghatározatlan mennyiségét jelöli.
  article-agrees: A névelő alakja a főnévhez igazodik.
  adjective-agrees: A melléknév alakja ahhoz igazodik, akire vagy amire vonatkozik.
  adjective-ending-after: "A jelző végződése attól függ, mi áll előtte. Itt ez: $1."
  adjective-is-verb: A melléknév egymagában igeként viselkedhet, ezért nem kell mellé létige.
  word-agrees-with: "$1 alakját $2 szabja meg: ha az változik, ez is változik."
  noun-gender: "$1 nyelvtani neme: $2. A hozzá tartozó szavakat egyeztetni kell vele."
  noun-class-agrees: $1 egy főnévi osztályba tartozik, és a rá utaló szavak ennek az osztálynak a jelét kapják.
  things-plural-as-singular: Ha a többes szám nem embereket, hanem dolgokat jelöl, az egyeztetett szavak egyes számban maradnak.
  plural-form: Egynél többről van szó, ezért a szó többes számban áll.
  plural-with: $1 azt jelzi, hogy egynél többről van szó.
  word-never-changes: Ebben a szerepben $1 alakja állandó, nem igazodik más szavakhoz.
  doubling: A szó megkettőzése sokféleséget vagy ismétlődést jelezhet, de erősítheti vagy enyhítheti is a jelentést.
  singular-after-number: A számnév vagy a mennyiségjelző már megadja a mennyiséget, ezért a főnév egyes számban marad.
  number-takes-form: "$1 mellett a megszámolt vagy megmért dolog ebben az alakban áll: $2."
  dual-for-two: Pontosan két személyre vagy dologra külön alak van, amely eltér a többes számtól.
  classifier-needed: Számláláskor vagy rámutatáskor számlálószó is kell, például $1.
  classifier-for-noun: "Minden fajta dolognak megvan a maga számlálószava: $2 mellett $1 áll."
  preposition-takes-case: "$1 után a főnév és a hozzá tartozó szavak ebben az alakban állnak: $2."
  postposition-takes-case: "$1 a főnevet követi, a főnév pedig ebben az alakban áll: $2."
  verb-takes-case: "$1 vonzata ebben az alakban áll: $2. Tanuld meg őket együtt."
  subject-case: "Az alany alakja: $1. Ez mutatja a szerepét, bárhol áll is."
  object-case: "Akire vagy amire a cselekvés irányul, ebben az alakban áll: $1."
  receiver-case: "Akinek adunk, mutatunk vagy mondunk valamit, ebben az alakban áll: $1."
  owner-case: "A birtokos ebben az alakban áll: $1."
  experiencer-case: "Aki érez valamit, vagy akinek kell, illetve van valamije, ebben az alakban áll: $1."
  complement-case: "E mellett az ige mellett ebben az alakban áll, hogy valaki micsoda, vagy mivé válik: $1."
  location-case: "A „hol?” kérdésre ez az alak felel: $1."
  destination-case: "A „hová?” kérdésre ez az alak felel: $1."
  source-case: "A „honnan?” kérdésre ez az alak felel: $1."
  means-case: "Az eszköz, a jármű vagy a társ ebben az alakban áll: $1."
  time-case: "Az ilyen időhatározó ebben az alakban áll: $1."
  negation-case: "Tagadó mondatban a hiányzó vagy tagadott dolog ebben az alakban áll: $1."
  address-form: Megszólításkor a név vagy a cím külön alakot vesz fel.
  specific-object-marked: A tárgyat akkor jelöljük, ha egy bizonyosról van szó. Ha bármelyik megfelel, jelöletlen marad.
  animate-object: A személyt vagy állatot jelentő tárgyat másképp jelöljük, mint az élettelent.
  whole-or-partial-object: A tárgy alakja megmutatja, hogy a cselekvés az egészére kiterjed-e, vagy részleges, befejezetlen.
  ergative-doer: Az ilyen igék mellett befejezett cselekvés esetén a cselekvő külön jelölést kap.
  topic-marker: $1 azt jelöli, amiről a mondat szól. A többi rész erről állít valamit.
  subject-marker: "$1 az alanyt jelöli: azt, aki cselekszik, létezik, vagy akit jellemzünk."
  object-marker: "$1 a tárgyat jelöli: azt, akire vagy amire a cselekvés irányul."
  receiver-marker: $1 azt jelöli, aki kap valamit, vagy akinek a kedvéért teszünk valamit.
  place-marker: $1 azt jelöli, hol van valaki vagy valami.
  action-place-marker: $1 a cselekvés helyszínét jelöli, nem pusztán azt, hogy hol van valami.
  destination-marker: $1 a mozgás célpontját jelöli.
  source-marker: $1 azt jelöli, honnan indul vagy származik valami.
  time-marker: $1 azt jelöli, mikor történik valami.
  means-marker: $1 az eszközt, a járművet vagy a módszert jelöli.
  position-noun: $1 térbeli helyzetet nevez meg, és a főnévvel együtt pontosan megadja, hol van valami.
  modifier-linker: $1 a jelzőt kapcsolja a jelzett szóhoz.
  possession-with: $1 a birtokost köti össze a birtokkal.
  possessive-ending: A birtok végződése mutatja meg, hogy kié.
  possessive-agrees: A birtokos névmás alakja a birtokhoz igazodik.
  own-possessive: "Ha a birtokos ugyanannak a tagmondatnak az alanya, ez kell: $1."
  ezafe-link: A főnevet egy kapcsoló magánhangzó köti az utána álló jelzőhöz vagy birtokoshoz.
  construct-state: "A két főnév láncot alkot: elöl a birtok, utána a birtokos. Névelőt csak az utolsó kaphat."
  pronoun-in-word: A névmás itt nem áll külön, hanem beépül egy másik szóba.
  pronoun-repeats-noun: $1 olyasmire utal, amit a mondat máshol is megnevez. Ebben a szerkezetben mindkettő szerepel.
  reflexive-verb: Ebben a jelentésben az ige mellett $1 is áll, amely az alanyra utal vissza.
  inclusive-we: "Mindkettő a beszélő csoportját jelenti: $1 a hallgatóval együtt, $2 pedig nélküle."
  verb-agrees: Az ige alakja az alanyhoz igazodik.
  verb-agrees-gender: Ez az igealak az alany nemét is mutatja.
  verb-agrees-with-object: Ebben a szerkezetben az ige nem a cselekvőhöz, hanem a tárgyhoz igazodik.
  verb-marks-definite-object: "Az igének kétféle ragozása van: az egyik határozott tárgy, például ismert dolog vagy egész tagmondat mellett, a másik minden más esetben használatos."
  verb-form-after: "$1 után az ige ebben az alakban áll: $2."
  verb-form-before: "$1 előtt az ige ebben az alakban áll: $2."
  plain-verb-with: $1 mellett az ige alapalakban marad, nem járul hozzá semmi.
  one-verb-changes: A személyt és az időt csak az egyik ige jelöli. A másik alakja állandó.
  verb-linker: $1 ahhoz a szóhoz kapcsolja az igét, amelytől az függ.
  auxiliary-forms-tense: "$1 segédige, és a főigével együtt ezt az alakot adja: $2."
  auxiliary-choice: "Múlt időben minden igének megvan a maga segédigéje: $1 mellett $2 áll."
  helper-carries-tense: "A kérdéshez és a tagadáshoz segédige kell: $1. Az időt a főige helyett ez jelöli."
  negative-verb: "$1 tagadóige: egyszerre viselkedik igeként, és tagad is."
  negative-in-verb: A tagadás beépül az igébe, ezért nem kell külön szó.
  negative-concord: $1 egymagában nem tagad. Az igét is tagadni kell.
  single-negative: $1 már tagadóvá teszi a tagmondatot, ezért nem kell második tagadószó.
  split-verb: $1 egyetlen ige, de a két része elválhat egymástól a mondatban.
  light-verb: $1 egy másik szóval együtt alkot igét. A jelentést a másik szó hordozza.
  compound-verb-nuance: Másik ige után $1 elveszti a saját jelentését, és befejezettséget, irányt vagy kedvezményezettet jelöl.
  perfective-for-whole: Ez az igealak egyetlen, lezárt egészként mutatja be a cselekvést.
  imperfective-for-ongoing: Ez az igealak folyamatosnak vagy ismétlődőnek mutatja a cselekvést, a végére nem utal.
  perfect-for-result: Ez az alak olyan eseményre tekint vissza, amely megtörtént, és most is számít.
  present-for-habit: Ez az igealak azt fejezi ki, ami rendszeresen történik vagy általában igaz.
  present-for-future: A jelen idő a jövőt is kifejezheti, ha a mondatból kiderül az időpont.
  present-for-continuing: Ami korábban kezdődött, és még mindig tart, jelen időben áll.
  perfect-for-continuing: Ami korábban kezdődött, és még mindig tart, nem jelen időben, hanem perfektumban áll.
  tense-matches-time: Az igeidőnek illenie kell a mondatban megadott időhöz.
  new-situation: "$1 azt jelzi, hogy a helyzet megváltozott: most más, mint korábban volt."
  lasting-state: $1 olyan állapotot jelöl, amely az azt előidéző cselekvés után is fennáll.
  subjunctive-for-unreal: Az ige külön alakban áll, ha nem tényről, hanem kívánt, kétséges vagy elképzelt dologról van szó.
  hearsay-form: Ez az igealak azt jelzi, hogy a beszélő nem látta a dolgot, csak hallotta vagy kikövetkeztette.
  linking-verb-form: $1 a következő igéhez kapcsolja a cselekvést. Az időt mindkettőre nézve az jelöli.
  motion-verb-kind: "A mozgásige attól függ, hogyan utazunk, illetve hogy egy vagy több útról van-e szó. Ide ez kell: $1."
  actor-voice: Ez az igealak a cselekvőt állítja a mondat középpontjába.
  object-voice: Ez az igealak azt állítja a mondat középpontjába, akire vagy amire a cselekvés irányul.
  transitive-pair: $1 azt jelenti, hogy valami magától történik, $2 pedig azt, hogy valaki előidézi.
  be-for-identity: $1 azt fejezi ki, hogy valaki vagy valami kicsoda, micsoda.
  be-for-state: $1 azt fejezi ki, hogy valaki vagy valami hogy van, hol van, nem azt, hogy micsoda.
  animate-or-thing: Élőlényekre $1, dolgokra $2 használatos.
  vowel-harmony: A toldalék vagy a partikula magánhangzója az előtte álló magánhangzókhoz illeszkedik.
  form-by-next-sound: "A következő szó első hangja miatt kell ez az alak: $1."
  form-by-previous-sound: "Az előtte álló hang miatt kell ez az alak: $1."
  stem-changes: $1 esetében nemcsak a végződés, hanem a tő is változik, ezért az alakjait egyenként tanuld meg.
  contraction: Ha $1 és $2 egymás mellé kerül, egy szóvá olvad össze.
  polite-you: $1 tiszteletteljes megszólítás, például idegeneknek vagy idősebbeknek.
  polite-ending: $1 udvariasságot fejez ki a hallgató iránt, a jelentésen nem változtat.
  honorific-form: $1 tiszteletet fejez ki az iránt, akiről beszélünk. Magadra ne használd.
  humble-form: $1 szerényen szól a beszélőről és az övéiről, ezzel tiszteli meg a másikat.
  kin-term-as-pronoun: "Az embereket a koruknak és a kapcsolatnak megfelelő szóval nevezik meg. Itt ez: $1."
  subject-in-verb: Az igealakból kiderül, kiről van szó, ezért a személyes névmást csak nyomatékosításkor tesszük ki.
  left-unsaid: Ami a helyzetből világos, azt nem mondjuk ki.
  no-verb-be: Itt nem kell létige. A két rész egymás mellé téve is állítást alkot.
  time-from-context: Az ige nem jelöli az időt. Az az időhatározókból vagy a helyzetből derül ki.
  impersonal-no-subject: Ez a mondat cselekvő nélküli helyzetet ír le, ezért nincs alanya.
  no-linker-needed: A tagmondatok egyszerűen egymás mellett állnak. A kapcsolatukat a sorrendjük és az értelmük mutatja.
  verb-singular-before-subject: Az alany előtt álló ige egyes számban marad, akárhányról van is szó. Csak nemben egyezik.
  number-opposite-gender: A számnevek háromtól tízig hímnemű főnév mellett nőnemű végződést kapnak, nőnemű mellett pedig elhagyják.
  subjunctive-for-future: $1 után a még be nem következett esemény kötőmódban áll, nem egyszerű jelen vagy jövő időben.
  form-of-word: "$1 ebben a szerepben külön alakot vesz fel: $2."
  person-ending-on: "A személyt jelölő végződést itt ez kapja: $1."
  subject-as-owner: Az ilyen tagmondatban az alanyt birtokosként jelöljük, az ige pedig birtokos személyjelet kap.
  neutral-degree-word: A melléknév egymagában összehasonlítást sugall. $1 egyszerű állítássá teszi, és nem feltétlenül jelenti azt, hogy „nagyon”.
  sums-up-before-verb: $1 összefoglalja az előtte említett személyeket, dolgokat vagy eseteket, és az ige előtt áll.
  result-reachable: A cselekvés és az eredménye között $1 mutatja meg, elérhető-e az eredmény.
  word-needed: Ez a szerkezet $1 nélkül hiányos.
  word-not-needed: A többi szó már mindent kifejez, ezért $1 fölösleges.
  fixed-pair: "$1 és $2 párt alkot: az egyik megkívánja a másikat."
  fixed-expression: $1 állandó kifejezés. Egészben tanuld meg, a szavakon és a sorrendjükön ne változtass.
  verb-takes-preposition: "$1 vonzatát ez kapcsolja hozzá: $2. Tanuld meg őket együtt."
  verb-takes-direct-object: $1 mellett a tárgy közvetlenül, kapcsolószó nélkül áll.
  word-for-this-sense: Ebben a jelentésben $1 kell. A hasonló $2 más helyzetekben használatos.
  form-needed: "Ehhez a szerkezethez ez az alak kell: $1."
  form-matches-speaker: Ez a szó attól függ, ki beszél, például férfi-e vagy nő.
  form-matches-listener: "Az alaknak a megszólítotthoz kell igazodnia: a neméhez, a számához és ahhoz, mennyire ismered."
  negation-with: Az ilyen mondatot $1 teszi tagadóvá.
  negation-around-verb: "A tagadás két részből áll: $1 az ige elé, $2 pedig mögé kerül."
  question-with: $1 eldöntendő kérdéssé alakítja a kijelentést.
  question-by-intonation: A kérdés megtarthatja a kijelentés szórendjét. Csak a hanglejtés vagy a kérdőjel jelzi.
  question-by-alternatives: "Úgy kérdezünk, hogy az állító és a tagadó alakot együtt mondjuk: $1."
  have-with: "$1 birtoklást fejez ki: a birtokos az alany, a birtok pedig a tárgy."
  have-as-existence: "A birtoklást úgy fejezzük ki, hogy a dolog létezik a birtokosnál vagy a számára. Erre szolgál: $1."
  existence-with: $1 azt fejezi ki, hogy valami létezik vagy van valahol.
  absence-with: $1 azt fejezi ki, hogy valami nincs ott, vagy valakinek nincs meg.
  like-with: $1 mellett az az alany, aki kedvel valamit, és az a tárgy, amit kedvel.
  liked-thing-is-subject: $1 mellett az az alany, ami tetszik vagy kell, nem pedig az, aki így érez.
  want-with: $1 azt fejezi ki, mit akar valaki megkapni vagy megtenni.
  command-form: Utasításhoz az ige felszólító alakja kell. A megszólítottat nem szükséges megnevezni.
  negative-command-with: "Tiltáshoz ez kell: $1."
  suggestion-with: $1 közös cselekvést javasol.
  ability-with: $1 azt fejezi ki, hogy valaki képes valamire.
  skill-or-possibility: $1 megtanult készségre utal, $2 pedig arra, amit a körülmények lehetővé tesznek.
  past-with: $1 azt jelzi, hogy a cselekvés már megtörtént.
  past-negation-with: "Ha valami nem történt meg, ez kell: $1."
  future-with: $1 azt jelzi, hogy a cselekvés ezután következik.
  plan-with: $1 azt jelzi, hogy valakinek szándékában áll a cselekvés.
  progressive-with: $1 azt jelzi, hogy a cselekvés az adott időben éppen folyik.
  simple-form-for-progress: Az egyszerű igealak az éppen folyó cselekvést is kifejezi. Ezt időhatározó teheti egyértelművé.
  adverb-with: $1 a melléknévből módhatározót alkot.
  comparative-with: $1 azt jelzi, hogy az egyikben nagyobb mértékben van meg egy tulajdonság.
  than-with: $1 azt jelöli, amihez hasonlítunk.
  superlative-with: $1 azt emeli ki, amelyikben a legnagyobb mértékben van meg egy tulajdonság.
  equality-with: $1 azt fejezi ki, hogy két személyben vagy dologban egyformán van meg egy tulajdonság.
  necessity-with: $1 azt fejezi ki, hogy valamit meg kell tenni.
  advice-with: $1 nem kötelességként, hanem jó ötletként mutatja be a cselekvést.
  reason-with: $1 az okot jelöli. A másik rész mondja meg, mit magyaráz.
  contrast-with: $1 két gondolatot köt össze, ha a második ellentétes azzal, amit az első sugall.
  consequence-with: $1 a ténytől a következményéhez vezet át.
  request-with: $1 udvarias kéréssé teszi az utasítást.
  experience-with: $1 arra utal, megtörtént-e valami valaha valakinek az életében.
  already-with: $1 azt fejezi ki, hogy valami mostanra megtörtént, talán a vártnál hamarabb.
  still-with: $1 azt fejezi ki, hogy a helyzet változatlanul fennáll.
  not-yet-with: $1 akkor kell, ha valami eddig nem történt meg, de még várható.
  that-clause-with: $1 egy egész állítást tesz azzá, amit valaki mond, gondol vagy tud.
  when-with: $1 az egyik eseménnyel adja meg a másik idejét.
  relative-with: $1 mellékmondatot kapcsol a főnévhez, és segít megmondani, melyikről van szó.
  relative-word-form: A vonatkozó névmás a főnévhez igazodik, de az esetét a saját tagmondatában betöltött szerepe szabja meg.
  relative-by-verb-form: $1 olyan igealak, amellyel egy egész tagmondat jelző lehet, vonatkozó névmás nélkül.
  relative-correlative: $1 a vonatkozó mellékmondatot nyitja, $2 pedig a főmondatban utal rá.
  condition-with: $1 teljesíthető feltételt jelöl. A következményt a másik tagmondat adja meg.
  unless-with: $1 azt az egyetlen esetet jelöli, amelyben a fő állítás nem érvényes.
  as-long-as-with: $1 azt fejezi ki, hogy az egyik dolog addig érvényes, amíg a másik is.
  background-and-event: $1 azt mutatja, mi volt folyamatban, $2 pedig azt, mi történt közben.
  before-with: "$1 a későbbi cselekvést jelöli: a fő esemény előtte történik."
  after-with: $1 az előbb befejeződő cselekvést jelöli. A fő esemény utána történik.
  purpose-with: "$1 a cselekvés célját jelöli: azt, amit valaki el szeretne érni."
  purpose-for-other-with: "$1 saját alannyal álló célt jelöl: valaki azért cselekszik, hogy valami más megtörténhessen."
  reported-tense-shifts: Ha korábban elhangzott szavakat adunk vissza, az ige egy lépéssel hátrébb kerül a múltba.
  reported-tense-stays: A függő beszéd megtartja azt az igeidőt, amelyet a beszélő eredetileg használt.
  indirect-question-with: $1 másik mondatba ágyazott kérdést jelöl.
  indirect-question-order: A beágyazott kérdés szórendje olyan, mint bármely mellékmondaté, nem olyan, mint az önálló kérdésé.
  ask-someone-with: $1 azt a cselekvést jelöli, amelyre mást kérünk vagy utasítunk.
  duration-with: $1 azt jelöli, meddig tart valami.
  since-with: $1 a kezdettől mostanáig eltelt időt jelöli.
  past-habit-with: $1 azt fejezi ki, ami régen rendszeresen történt, de ma talán már nem.
  start-stop-with: $1 azt fejezi ki, hogy a cselekvés elkezdődik, folytatódik vagy abbamarad.
  become-with: $1 új állapotba kerülést jelez.
  passive-with: $1 hatására a mondat arról szól, mit tesznek valakivel vagy valamivel. A cselekvőt nem kell megnevezni.
  agent-with: $1 a cselekvőt jelöli, ha a mondat arról szól, akit a cselekvés érint.
  people-in-general-with: $1 arról szól, amit az emberek általában tesznek, és senkit sem nevez meg.
  possibility-with: $1 lehetségesnek, de nem biztosnak mutat valamit.
  deduction-with: $1 azt jelöli, amire a beszélő a jelekből következtet.
  seeming-with: $1 benyomást közöl, de nem állítja tényként.
  too-much-with: $1 azt fejezi ki, hogy valami meghaladja a kellő mértéket.
  enough-with: $1 azt fejezi ki, hogy valami eléri a szükséges mértéket.
  although-with: $1 elismer egy tényt, amelynek ellenére a fő állítás érvényes.
  unreal-condition-with: $1 csak elképzelt, a valóságtól eltérő feltételt jelöl.
  unreal-result-with: $1 azt mutatja, mi történne, ha más volna a helyzet.
  past-form-for-unreal: A múlt idejű alak itt nem múltat, hanem a valóságtól való távolságot jelez.
  wish-with: $1 azt a kívánságot fejezi ki, hogy bárcsak másképp volnának a dolgok.
  unreal-past-with: $1 olyan múltat képzel el, amely nem történt meg, és amelyen már nem lehet változtatni.
  should-have-with: $1 arra tekint vissza, mi lett volna helyes, és sejteti, hogy másképp történt.
  have-done-with: $1 azt jelzi, hogy az alany mással végezteti el a munkát.
  causative-with: $1 azt jelzi, hogy valaki vagy valami cselekvésre késztet mást.
  permission-with: $1 azt jelzi, hogy valakinek szabad megtennie valamit.
  degree-result-with: $1 valaminek a nagy fokát köti össze a következményével.
  the-more-with: $1 az egyik változást jelöli, $2 pedig a vele lépést tartó másikat.
  in-step-with: $1 azt jelzi, hogy az egyik dolog a másikkal együtt változik.
  earlier-past-with: $1 azt jelzi, hogy ez egy másik múltbeli időpont előtt már megtörtént.
  as-soon-as-with: $1 azt jelzi, hogy az egyik esemény azonnal követi a másikat.
  until-with: $1 azt az időpontot jelöli, ameddig valami tart.
  empty-negative: $1 mellett az ige tagadószót kap, amely csak a szerkezet része, és semmit sem tagad.
  not-only-with: $1 jelzi, hogy az első dolog még nem minden, $2 pedig hozzátesz egy újabbat.
  either-or-with: $1 lehetőségeket sorol fel, amelyek közül az egyik érvényes.
  neither-nor-with: $1 sorra kizárja a megnevezett lehetőségeket.
  whose-with: $1 azzal ír le valakit vagy valamit, ami hozzá tartozik.
  where-clause-with: $1 azzal ír le egy helyet, ami ott történik.
  extra-information: Ez a rész mellékesen közöl egy tényt. Nélküle is tudni, kiről vagy miről van szó.
  instead-with: $1 azt jelöli, ami valami más kedvéért elmarad.
  without-doing-with: $1 olyan cselekvést jelöl, amely a fő cselekvés mellett elmarad.
  preference-with: $1 két lehetőséget vet össze, és megmutatja, melyik a kedvezőbb.
  hearsay-with: $1 továbbadja, amit mondanak vagy gondolnak, de nem kezeskedik érte.
  demand-takes-form: "Amit javasolunk vagy követelünk, még nem tény, ezért az ige ebben az alakban áll: $1."
  whereas-with: $1 két tényt állít egymás mellé, hogy kitűnjön a különbség.
  despite-with: $1 olyan akadályt jelöl, amely nem változtat az eredményen.
  even-if-with: $1 elképzel egy esetet, és jelzi, hogy az eredmény akkor sem változna.
  single-out-with: "$1 kiemeli a mondat egyik részét: éppen ez, és nem más."
  lead-up-with: Az a rész, amelyben $1 áll, várakozást kelt, a lényeget pedig a folytatás adja meg.
  no-matter-with: "$1 nyitva hagyja a mértéket vagy a választást: az eredmény mindig ugyanaz."
  whether-or-not-with: $1 mindkét lehetőségre kiterjed, és jelzi, hogy egyik sem változtat az eredményen.
  mixed-condition: A feltétel más múltat képzel el, a következmény pedig azt mondja meg, mi volna most.
  past-deduction-with: $1 a most ismert tényekből következtet arra, mi történhetett korábban.
  accompanying-with: $1 a fő cselekvést kísérő cselekvést vagy állapotot jelöl.
  shared-subject: Ennek a rövid szerkezetnek nincs saját alanya. Az alanya azonos a főigéével.
  action-as-noun-with: $1 főnévként kezeli a cselekvést, így az alany vagy tárgy is lehet.
  formal-link-with: $1 hivatalos stílusban nevezi meg az állítás alapját vagy tárgyát.
  tendency-with: $1 azt fejezi ki, hogy valami gyakran, de nem feltétlenül mindig történik.
  partial-denial-with: $1 az állításnak csak egy részét vagy egyik értelmezését tagadja. A többi igaz lehet.
  provided-with: "$1 kikötést jelöl: a megállapodás csak akkor érvényes, ha az teljesül."
  in-case-with: $1 olyasmit jelöl, ami megtörténhet, és amire érdemes felkészülni.
  otherwise-with: $1 azt vezeti be, mi lesz, ha az imént említett dolog elmarad.
  only-after-with: $1 azt hangsúlyozza, hogy valami csak akkor történik, nem korábban.
  as-if-with: $1 egy csupán elképzelt helyzethez hasonlít.
  just-as-with: "$1 párhuzamot von: ami az egyik esetben igaz, az a másikban is."
  let-alone-with: "$1 két esetet köt össze: ha már az egyik is kétséges, a másik szóba sem jöhet."
  far-from-with: $1 elutasít egy jellemzést, és sejteti, hogy inkább az ellenkezője igaz.
  not-so-much-with: $1 két jellemzést vet össze, és az egyiket félreteszi a pontosabb kedvéért.
  double-negative: A két tagadás itt kioltja egymást, és óvatos vagy éppen nyomatékos állítást ad.
  understatement-with: $1 szárazon fogalmaz, és a hallgatóra bízza, hogy sokkal többet értsen belőle.
  rhetorical-question: Ez a kérdés nem vár választ. Azzal érvel, hogy a válasz magától értetődő.
  parallel-halves: A két rész egyformán épül fel, így kitűnnek az eltérő szavak.
  formal-duty-with: Hivatalos szövegben $1 írja elő, mit köteles valaki megtenni.
  formal-right-with: Hivatalos szövegben $1 mondja ki, mire jogosult valaki.
  remote-condition-with: $1 hivatalos stílusban vezet be egy valószínűtlen, de lehetséges esetet.
  extent-with: $1 arról szól, mennyire igaz valami, nem arról, hogy igaz-e.
  deny-inference-with: $1 nem vitatja a tényt, de elutasítja a belőle levonható következtetést.
  soften-with: $1 tompítja az állítást, és teret hagy a másik véleményének.
  tactful-refusal-with: $1 azt érezteti, hogy az elutasítás nem a szándékon, hanem sajnálatos körülményeken múlik.
  literary-form: $1 a hivatalos vagy az irodalmi nyelvhez tartozik. A hétköznapi beszéd egyszerűbb alakot használ.
  foreshadow-with: $1 egy múltbeli pillanatból tekint előre arra, ami még hátravolt.
  nested-clauses: Az egyik tagmondat a másikba ékelődik. Mindegyik megtartja a szórendjét, és egy egységként vesz részt a nagyobban.
  were-it-not-with: "$1 gondolatban elvesz valamit, hogy megmutassa: minden ezen múlt."
  on-the-verge-with: $1 a közvetlenül az esemény előtti pillanatot mutatja.
  nearly-with: $1 azt fejezi ki, hogy valami kis híján megtörtént.
  repeat-left-out: Ami csak ismétlődne, kimarad. A hallgató a mondat másik feléből egészíti ki.
  stand-in-word: $1 már elhangzott szavakat helyettesít, így azokat nem kell megismételni.
  former-latter-with: $1 a két említett dolog közül az elsőre utal vissza, $2 pedig a másodikra.
  respectively-with: "$1 sorrendben párosít két felsorolást: az elsőt az elsővel, a másodikat a másodikkal."
  concede-return-with: $1 elismer valamit, $2 pedig visszatér ahhoz, amit a beszélő valójában mondani akar.
  all-the-more-with: $1 azt fejezi ki, hogy egy bizonyos ok még tovább erősít valamit.
