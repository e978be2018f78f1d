labels:
  DEFINITE: określony
  INDEFINITE: nieokreślony
  SINGULAR: liczba pojedyncza
  PLURAL: liczba mnoga
  DUAL: liczba podwójna
  MASCULINE: rodzaj męski
  FEMININE: rodzaj żeński
  NEUTER: rodzaj nijaki
  COMMON_GENDER: rodzaj wspólny
  ANIMATE: żywotny
  INANIMATE: nieżywotny
  NOUN_CLASS: klasa rzeczownika
  CLASSIFIER: klasyfikator
  FIRST_PERSON: pierwsza osoba
  SECOND_PERSON: druga osoba
  THIRD_PERSON: trzecia osoba
  INCLUSIVE: z rozmówcą
  EXCLUSIVE: bez rozmówcy
  SUBJECT: podmiot
  OBJECT: dopełnienie
  TOPIC: temat zdania
  FOCUS: wyróżnienie
  EMPHASIS: podkreślenie
  CONTRAST: przeciwstawienie
  NOMINATIVE: mianownik
  ACCUSATIVE: biernik
  GENITIVE: dopełniacz
  DATIVE: celownik
  INSTRUMENTAL: narzędnik
  LOCATIVE: miejscownik
  PREPOSITIONAL: przypadek przyimkowy
  ABLATIVE: ablatyw
  VOCATIVE: wołacz
  PARTITIVE: forma cząstkowa
  ERGATIVE: forma sprawcy
  OBLIQUE: przypadek zależny
  COMITATIVE: razem z
  ABESSIVE: bez
  INESSIVE: wewnątrz
  ELATIVE: z wnętrza
  ILLATIVE: do wnętrza
  ADESSIVE: na, przy
  ALLATIVE: do, ku
  SUPERESSIVE: na czymś
  SUBLATIVE: na coś
  DELATIVE: z, o
  ESSIVE: jako
  TRANSLATIVE: przemiana w
  TERMINATIVE: aż do
  POSSESSIVE: forma dzierżawcza
  CONSTRUCT: forma związana
  EZAFE: samogłoska łącząca
  PRESENT: czas teraźniejszy
  PAST: czas przeszły
  FUTURE: czas przyszły
  PERFECT: perfekt
  PAST_PERFECT: czas zaprzeszły
  IMPERFECT: czas przeszły niedokonany
  AORIST: czas przeszły prosty
  PROGRESSIVE: czynność w toku
  HABITUAL: czynność zwyczajowa
  PERFECTIVE: aspekt dokonany
  IMPERFECTIVE: aspekt niedokonany
  EXPERIENTIAL: przeszłe doświadczenie
  RESULTATIVE: rezultat
  DURATIVE: trwający stan
  CHANGE_OF_STATE: nowa sytuacja
  DIRECTIONAL: kierunek
  INDICATIVE: tryb oznajmujący
  SUBJUNCTIVE: tryb łączący
  CONDITIONAL: tryb przypuszczający
  IMPERATIVE: tryb rozkazujący
  JUSSIVE: tryb nakazujący
  OPTATIVE: tryb życzący
  VOLITIONAL: zamiar
  NECESSITATIVE: konieczność
  POTENTIAL: możność
  EVIDENTIAL: tryb nieświadka
  PRESUMPTIVE: domysł
  INFINITIVE: bezokolicznik
  SUPINE: supinum
  STEM: temat wyrazu
  PARTICIPLE: imiesłów
  GERUND: gerundium
  CONVERB: forma łącząca czasownika
  VERBAL_NOUN: rzeczownik odczasownikowy
  ATTRIBUTIVE: forma przydawkowa
  ADVERBIAL: forma przysłówkowa
  PASSIVE: strona bierna
  CAUSATIVE: forma sprawcza
  REFLEXIVE: forma zwrotna
  RECIPROCAL: nawzajem
  APPLICATIVE: czynność dla kogoś
  ACTOR_VOICE: wyróżniony sprawca
  OBJECT_VOICE: wyróżniony obiekt
  LOCATIVE_VOICE: wyróżniony cel
  COMPARATIVE: stopień wyższy
  SUPERLATIVE: stopień najwyższy
  FAMILIAR: forma poufała
  POLITE: forma grzecznościowa
  HONORIFIC: forma szacunku
  HUMBLE: forma skromna
  SOFTENER: wyraz łagodzący
  QUESTION: pytanie
  RELATIVE: który
  LINKER: wyraz łączący
  QUOTATIVE: znacznik cytatu
  NOMINALIZER: tworzy rzeczownik
  NEGATIVE: przeczenie
  AUXILIARY: czasownik posiłkowy
  COPULA: być
  PLACEHOLDER: wyraz zastępczy
  IMPERSONAL: forma bezosobowa
  PARTICLE: partykuła
  PART: druga część

notes:
  subject-first: Podmiot zwykle otwiera zdanie, więc od razu wiadomo, o kim lub o czym mowa.
  subject-before-verb: "Podmiot stoi przed czasownikiem: najpierw kto lub co, a potem co robi."
  subject-after-verb-second: Gdy zdanie zaczyna się od czegoś innego, czasownik zostaje na drugim miejscu, a podmiot przechodzi za niego.
  subject-after-verb: Najpierw pada czasownik, a po nim podmiot, który mówi, o kogo lub o co chodzi.
  subject-after-verb-in-question: W pytaniu podmiot przechodzi za czasownik, a jeśli jest czasownik posiłkowy, to za niego.
  subject-before-complement: Najpierw nazwij osobę lub rzecz, potem powiedz, kim, czym lub jaka jest.
  subject-after-complement: Najpierw stoi opis, a po nim osoba lub rzecz, której dotyczy.
  new-subject-last: Podmiot, który jest dla rozmówcy nową informacją, zostawia się na koniec.
  existing-thing-after-verb: Aby powiedzieć, że coś gdzieś jest, najpierw użyj czasownika, a potem nazwij tę rzecz.
  placeholder-subject: $1 zajmuje miejsce podmiotu przy czasowniku, ale niczego nie nazywa.
  verb-after-subject: "Czasownik stoi po podmiocie: najpierw kto lub co, a potem co robi lub czym jest."
  verb-second: W zdaniu głównym czasownik zajmuje drugie miejsce, bez względu na to, co stoi na pierwszym.
  verb-last: Czasownik zamyka zdanie. Kto, co, gdzie i kiedy – to wszystko stoi przed nim.
  verb-last-after: Po $1 czasownik trafia na koniec zdania.
  verb-last-in-subclause: W zdaniu podrzędnym czasownik trafia na koniec.
  verb-first: "Czasownik zwykle otwiera zdanie: najpierw co się dzieje, a potem kogo to dotyczy."
  verb-first-no-subject: Podmiot nie jest tu wyrażony, więc zdanie może się zacząć od czasownika.
  verb-first-after-clause: Zdanie podrzędne zajmuje pierwsze miejsce, więc czasownik zdania głównego stoi zaraz po nim.
  verb-first-in-question: Czasownik na początku zapowiada pytanie, na które można odpowiedzieć „tak” lub „nie”.
  verb-first-in-command: Polecenie zaczyna się od czasownika, więc od razu wiadomo, co zrobić.
  verb-after-question-word: Najpierw stoi wyrażenie pytające, a zaraz po nim czasownik.
  verb-after-opener: Pierwsza część zdania jest punktem wyjścia, a czasownik po niej mówi, co się dzieje.
  verb-after-linker: Spójnik otwiera zdanie, a czasownik stoi po nim jak w zwykłym zdaniu oznajmującym.
  verb-before-object: Najpierw stoi czasownik, a potem wyrazy, które dopełniają jego znaczenie.
  verb-after-object: Najpierw stoją wyrazy dopełniające znaczenie czasownika, a dopiero po nich on sam.
  verb-before-clause: Czasownik stoi wcześniej i wprowadza zdanie, które dopełnia myśl.
  verb-before-new-subject: Gdy zdanie wprowadza nową osobę lub rzecz, czasownik stoi przed nią i ją zapowiada.
  verb-before-subject-after: Gdy zdanie zaczyna się od $1, czasownik przechodzi przed podmiot.
  verb-first-in-condition: Czasownik na początku wskazuje, że to warunek. Spójnik nie jest potrzebny.
  verb-after-experiencer: Najpierw stoi osoba, która coś czuje, ma lub czegoś potrzebuje, a potem czasownik.
  second-verb-last: Tylko pierwsza część orzeczenia stoi blisko początku. Reszta trafia na koniec zdania.
  second-verb-follows: Najpierw stoi pierwszy czasownik, a po nim część, która dopełnia jego znaczenie.
  helper-before-verb: Czasownik posiłkowy stoi przed czasownikiem, który nazywa czynność.
  helper-after-verb: Najpierw nazywa się czynność. Czasownik posiłkowy stoi po niej i wyraża czas, możność, konieczność lub nastawienie.
  main-verb-before-helper: Czasownik nazywający czynność stoi przed czasownikiem posiłkowym.
  verbs-together: Części orzeczenia stoją obok siebie i tworzą jedną całość.
  verbs-in-time-order: "Kolejne czasowniki oddają kolejność zdarzeń: co dzieje się najpierw, to pada najpierw."
  result-after-verb: Najpierw stoi czynność, a po niej wyraz oznaczający jej wynik lub kierunek.
  object-after-verb: "Dopełnienie stoi po czasowniku: najpierw czynność, a potem to, kogo lub czego dotyczy."
  object-before-verb: "Dopełnienie stoi przed czasownikiem: najpierw to, kogo lub czego czynność dotyczy, a potem ona sama."
  object-between-verbs: Dwie części orzeczenia tworzą ramę, a dopełnienie stoi w jej środku.
  object-after-subject: Wykonawcę czynności wymienia się zwykle przed osobą lub rzeczą, której ona dotyczy.
  object-after-receiver: Najpierw powiedz, kto jest odbiorcą, a potem, co dostaje.
  object-before-receiver: Najpierw nazwij przekazywaną rzecz, a potem powiedz, do kogo lub czego trafia.
  object-before-verb-with: $1 przenosi dopełnienie przed czasownik, który mówi potem, co się z nim robi.
  receiver-before-object: Odbiorcę wymienia się przed tym, co się daje, pokazuje lub mówi.
  receiver-after-object: Najpierw nazwij rzecz, a potem osobę, do której trafia.
  receiver-after-verb: Osoba, do której skierowana jest czynność, stoi po czasowniku.
  receiver-before-verb: Osobę, do której skierowana jest czynność, wymienia się przed czasownikiem.
  pronoun-before-verb: Krótki, nieakcentowany zaimek stoi przed czasownikiem, nawet jeśli rzeczownik stałby po nim.
  pronoun-attached-after-verb: Przy tej formie czasownika krótki zaimek stoi po nim i wymawia się go z nim łącznie.
  pronoun-early: Krótki zaimek oznacza coś już znanego, więc stoi wcześnie, przed nowymi informacjami.
  clitic-second: Krótkie, nieakcentowane wyrazy nie mogą otwierać zdania. Stoją zaraz po jego pierwszym wyrazie lub członie.
  clitic-cluster: Krótkie, nieakcentowane wyrazy łączą się z poprzednim wyrazem i mają stałą kolejność.
  complement-after-verb: To, kim, czym lub jaki ktoś jest albo się staje, stoi po czasowniku.
  complement-before-verb: To, kim, czym lub jaki ktoś jest albo się staje, stoi przed czasownikiem.
  complement-after-subject: Opis stoi po osobie lub rzeczy, której dotyczy.
  complement-first: Opis otwiera zdanie, bo to najważniejsze, co mówiący ma do powiedzenia.
  complement-after-object: Najpierw podaj dopełnienie, a potem powiedz, czym jest, czym się staje lub jak się je nazywa.
  topic-first: Zdanie najpierw nazywa swój temat, a potem coś o nim mówi.
  topic-before-comment: Temat stoi przed tym, co się o nim mówi, nawet jeśli wcześniej inne wyrazy zarysowują tło.
  subject-after-topic: Temat wyznacza ramy, a podmiot wskazuje potem, kto lub co się w nich liczy.
  focus-before-verb: Tuż przed czasownikiem stoi informacja nowa lub najważniejsza.
  verb-after-focus: Czasownik stoi zaraz po wyrazach, na które pada główny akcent.
  focus-last: To, co już znane, stoi wcześniej, a to, co nowe lub ważne, zostawia się na koniec.
  emphasis-first: Przesunięcie części zdania na początek podkreśla ją lub przeciwstawia czemuś innemu.
  experiencer-first: Osoba, która coś czuje, ma lub czegoś potrzebuje, stoi na początku, choć nie jest podmiotem gramatycznym.
  experiencer-before-verb: Osobę, o którą chodzi, wymienia się przed wyrazem mówiącym, co czuje, ma lub czego potrzebuje.
  experiencer-after-verb: Najpierw stoi uczucie, potrzeba lub stan, a potem osoba, której to dotyczy.
  thing-after-experiencer: Najpierw wymienia się osobę, a potem to, co ma, lubi lub czego potrzebuje.
  doer-after-verb: Wykonawca czynności stoi po czasowniku, nawet gdy tematem zdania jest coś innego.
  doer-before-verb: Wykonawca czynności stoi przed czasownikiem, nawet jeśli nie jest podmiotem gramatycznym.
  time-first: Określenie czasu może otwierać zdanie i tworzyć tło dla całej reszty.
  time-before-verb: Najpierw określ czas, a potem powiedz, co się dzieje lub jak jest.
  time-after-verb: Określenie czasu stoi po czasowniku, chyba że przesunie się je do przodu jako tło.
  time-after-subject: Określenie czasu stoi wcześnie, zaraz po osobie lub rzeczy, o której mowa.
  time-before-place: Gdy podaje się i czas, i miejsce, czas zwykle stoi pierwszy.
  frequency-before-verb: Krótkie wyrazy mówiące, jak często lub czy już, stoją przed głównym czasownikiem.
  frequency-after-verb: Krótkie wyrazy mówiące, jak często lub czy już, stoją po odmienionym czasowniku.
  duration-after-verb: To, jak długo lub ile razy coś się dzieje, mówi się po czasowniku.
  place-first: Określenie miejsca może otwierać zdanie i tworzyć tło dla tego, co tam jest lub się dzieje.
  place-after-verb: "Najpierw stoi czasownik, a po nim miejsce: gdzie, dokąd lub skąd."
  place-before-verb: Gdzie, dokąd lub skąd – to mówi się przed czasownikiem.
  place-before-time: "Miejsce zwykle stoi przed czasem: najpierw gdzie, potem kiedy."
  place-after-subject: Najpierw nazwij osobę lub rzecz, a potem miejsce.
  destination-after-verb: Miejsce, do którego ktoś lub coś trafia, stoi po czasowniku jako wynik czynności.
  manner-after-verb: Najpierw nazwij czynność, a potem dodaj, jak, dlaczego, ile lub z kim.
  manner-before-verb: Jak, dlaczego, ile lub z kim – to mówi się przed czasownikiem.
  manner-after-object: Czasownik i dopełnienie trzymają się razem, a okoliczności stoją po nich.
  manner-after-subject: Gdy czasownik jest pominięty, określenie sposobu stoi zaraz po podmiocie.
  manner-first: Przyczyna lub okoliczność może otwierać zdanie jako tło dla całej reszty.
  detail-before-description: Wyrazy, które stopniują lub zawężają opis, stoją przed nim.
  detail-after-description: Najpierw podaj opis, a potem wyrazy, które go stopniują lub zawężają.
  detail-between-verbs: Szczegóły czynności stoją wewnątrz ramy utworzonej przez dwie części orzeczenia.
  coverb-before-verb: Wyrażenie z $1 przygotowuje grunt, więc stoi przed główną czynnością lub opisem.
  standard-before-adjective: Najpierw nazwij to, z czym porównujesz, a potem porównywaną cechę.
  standard-after-adjective: Najpierw nazwij cechę, a potem to, z czym porównujesz.
  comparison-first: Gdy dwie rzeczy zmieniają się razem, każdą połowę zdania otwierają wyrazy oznaczające „więcej” lub „mniej”.
  long-phrase-last: Długie wyrażenie lub dopowiedzenie można zostawić na koniec, żeby nie rozbijać trzonu zdania.
  question-word-first: Wyraz pytający otwiera zdanie, więc od razu wiadomo, czego dotyczy pytanie.
  question-word-in-place: Wyraz pytający nie przechodzi na początek. Stoi tam, gdzie stałaby odpowiedź.
  question-word-before-verb: Wyraz pytający stoi tuż przed czasownikiem, tam, gdzie pada główny akcent.
  question-particle-first: $1 otwiera zdanie i zmienia je w pytanie.
  question-particle-last: $1 na końcu oznacza pytanie. Pozostałe wyrazy zachowują zwykły szyk.
  question-particle-after-focus: $1 tworzy pytanie i stoi zaraz po wyrazie, o który się pyta.
  negation-before-verb: Przeczenie stoi przed czasownikiem, którego dotyczy.
  negation-after-verb: Przeczenie stoi po odmienionym czasowniku.
  negation-before-verb-in-subclause: W zdaniu podrzędnym przeczenie stoi przed czasownikiem.
  negation-before-denied: Przeczenie stoi tuż przed tą częścią zdania, której dotyczy.
  negation-after-denied: Najpierw nazwij rzecz lub cechę, a potem dodaj przeczenie.
  negation-first: Przeczenie otwiera zdanie i dotyczy tego, co po nim następuje.
  negation-last: Przeczenie stoi na końcu i dotyczy tego, co padło wcześniej.
  verb-after-negation: Najpierw stoi przeczenie, a po nim czasownik, którego dotyczy.
  adverb-before-verb: Krótki wyraz, który zawęża lub zabarwia wypowiedź, stoi przed czynnością lub opisem.
  adverb-after-verb: Krótki wyraz, który zawęża lub zabarwia wypowiedź, stoi po odmienionym czasowniku.
  comment-first: Wyraz oddający stosunek mówiącego do całej wypowiedzi może stać przed nią.
  particle-first: $1 otwiera zdanie i zapowiada, jakiego rodzaju będzie to wypowiedź.
  particle-second: $1 nie może otwierać zdania. Stoi po pierwszym wyrazie lub członie.
  particle-last: $1 stoi na końcu i zabarwia całą wypowiedź.
  particle-before-focus: $1 stoi tuż przed wyrazami, które wyróżnia. W innym miejscu zmienia sens zdania.
  particle-after-focus: $1 stoi zaraz po wyrazach, które wyróżnia. W innym miejscu zmienia sens zdania.
  marker-before-verb: $1 stoi przed czasownikiem i wskazuje czas lub etap czynności.
  marker-after-verb: $1 stoi po czasowniku i wskazuje, czy czynność się zakończyła, trwa, czy dopiero nastąpi.
  response-first: Powitanie, reakcja lub krótka odpowiedź stoi na początku, poza właściwym zdaniem.
  address-first: Zwrot do rozmówcy na początku przyciąga jego uwagę. Stoi poza właściwym zdaniem.
  address-last: Zwrot do rozmówcy można dodać na końcu, po całej wypowiedzi.
  courtesy-before-verb: Zwrot grzecznościowy stoi przed czasownikiem i od początku łagodzi prośbę.
  courtesy-last: Zwrot grzecznościowy na końcu nadaje uprzejmy ton całemu zdaniu.
  tag-last: Krótkie pytanie dodane na końcu zachęca rozmówcę do potwierdzenia.
  aside-after-phrase: Wtrącenie stoi po wyrazach, do których się odnosi. Bez niego zdanie też byłoby pełne.
  fragment-alone: Krótka odpowiedź lub okrzyk nie wymaga pełnego zdania. Reszta wynika z sytuacji.
  linker-first: Spójnik otwiera swoje zdanie i pokazuje, jak łączy się ono z resztą.
  linker-last: Spójnik zamyka swoje zdanie i wiąże je w całości z resztą wypowiedzi.
  linker-between-clauses: Ten wyraz łączy dwa równorzędne zdania i stoi między nimi. Każde zachowuje własny szyk.
  linker-opens-sentence: Spójnik na początku wiąże to zdanie z tym, co padło wcześniej.
  linker-after-subject: Ten wyraz łączący stoi wewnątrz zdania, po osobie lub rzeczy, o której mowa.
  linker-after-verb: Ten wyraz łączący nie otwiera zdania, lecz stoi po czasowniku.
  linker-before-verb: Ten wyraz łączący stoi przed czynnością lub opisem, które wprowadza.
  linker-takes-first-place: $1 zajmuje pierwsze miejsce w zdaniu, więc zaraz potem stoi czasownik.
  correlative-opens-main: $1 nawiązuje do poprzedniego zdania i wprowadza to, co z niego wynika.
  relative-word-first: Wyraz odsyłający do rzeczownika otwiera zdanie przydawkowe, bez względu na swoją rolę w nim.
  opener-first: $1 otwiera swoje zdanie bez względu na rolę, jaką w nim pełni, i pociąga za sobą swoje określenia.
  relative-after-noun: Najpierw nazwij osobę lub rzecz. Zdanie, które ją opisuje, stoi po niej.
  relative-before-noun: Najpierw stoi całe zdanie opisujące, a po nim rzeczownik, którego dotyczy.
  clause-before-main: Zdanie, które daje tło, stoi pierwsze i prowadzi do głównej myśli.
  clause-after-main: Najpierw pada główna myśl, a to zdanie ją uzupełnia lub wyjaśnia.
  content-before-verb: Najpierw stoi treść słów, myśli lub pragnień, a po niej czasownik, który ją przytacza.
  content-after-verb: Treść słów, myśli lub pragnień stoi po czasowniku, który ją wprowadza.
  quotative-after-quote: $1 zamyka przytaczane słowa lub myśli, jak wypowiedziany cudzysłów.
  converb-before-main: Ten czasownik zamyka swoje zdanie w formie łączącej, która zapowiada, że główna czynność dopiero się pojawi.
  infinitive-last: Bezokolicznik zamyka swoją grupę i stoi po wszystkich związanych z nim wyrazach.
  infinitive-first: Ta forma czasownika nie potrzebuje własnego podmiotu. Otwiera swoją grupę, a szczegóły stoją po niej.
  reporting-verb-after-quote: Po cytacie czasownik mówienia stoi przed osobą mówiącą.
  subject-after-particle: "Zaraz po $1 nie może stać czasownik. Najpierw musi być podmiot: rzeczownik lub dołączony zaimek."
  adjective-before-noun: Wyraz określający stoi przed rzeczownikiem.
  adjective-after-noun: Najpierw stoi rzeczownik, a po nim wyraz, który go określa.
  word-before-noun: $1 stoi przed rzeczownikiem, do którego się odnosi.
  word-after-noun: $1 stoi po rzeczowniku, do którego się odnosi.
  word-before-word: Gdy występują razem, $1 stoi przed $2.
  owner-before-thing: Najpierw wymienia się właściciela, a potem to, co do niego należy.
  owner-after-thing: Najpierw nazywa się rzecz, a potem mówi, czyja jest.
  definite-known: $1 wskazuje, że rozmówca wie, o którą osobę lub rzecz chodzi.
  indefinite-new: $1 wprowadza osobę lub rzecz, której rozmówca jeszcze nie zna.
  definite-ending: To końcówka, a nie osobny wyraz, wskazuje, że chodzi o coś konkretnego i znanego.
  definite-for-general: Rzeczownik oznaczający cały rodzaj rzeczy lub ogólne pojęcie ma formę określoną.
  definite-repeated: Gdy rzeczownik ma formę określoną, przyjmuje ją także wyraz, który go opisuje.
  no-article: Rzeczownik nie ma rodzajnika, gdy nazywa rolę, substancję lub gatunek, a nie konkretną rzecz.
  partitive-amount: $1 oznacza nieokreśloną ilość czegoś, a nie całość.
  article-agrees: Rodzajnik dostosowuje swoją formę do rzeczownika.
  adjective-agrees: Wyraz określający dostosowuje swoją formę do osoby lub rzeczy, którą opisuje.
  adjective-ending-after: Końcówka przymiotnika zależy od tego, co przed nim stoi. Tutaj jest to $1.
  adjective-is-verb: Przymiotnik może sam pełnić funkcję orzeczenia, więc nie potrzebuje czasownika „być”.
  word-agrees-with: $1 dostosowuje formę do $2 i zmienia się razem z tym wyrazem.
  noun-gender: Rzeczownik $1 ma $2, a towarzyszące mu wyrazy muszą się z nim zgadzać.
  noun-class-agrees: Rzeczownik $1 należy do pewnej klasy, a odnoszące się do niego wyrazy dostają jej znacznik.
  things-plural-as-singular: Gdy liczba mnoga oznacza rzeczy, a nie ludzi, wyrazy uzgadniane pozostają w liczbie pojedynczej.
  plural-form: Chodzi o więcej niż jedną osobę lub rzecz, więc wyraz ma formę liczby mnogiej.
  plural-with: $1 wskazuje, że chodzi o więcej niż jedną osobę lub rzecz.
  word-never-changes: W tym użyciu $1 ma jedną formę i nie dostosowuje się do innych wyrazów.
  doubling: Podwojenie wyrazu może oznaczać różnorodność lub powtarzanie albo wzmacniać czy osłabiać jego znaczenie.
  singular-after-number: Liczebnik lub określenie ilości już mówi, ile czegoś jest, więc rzeczownik zostaje w liczbie pojedynczej.
  number-takes-form: "Przy $1 to, co się liczy lub mierzy, przyjmuje formę: $2."
  dual-for-two: Dokładnie dwie osoby lub rzeczy mają własną formę, inną niż liczba mnoga.
  classifier-needed: Aby coś policzyć lub wskazać, dodaj klasyfikator, na przykład $1.
  classifier-for-noun: "Każdy rodzaj rzeczy ma swój klasyfikator: $1 łączy się z $2."
  preposition-takes-case: "Po $1 rzeczownik i jego określenia przyjmują formę: $2."
  postposition-takes-case: "$1 stoi po rzeczowniku, a ten przyjmuje formę: $2."
  verb-takes-case: "Dopełnienie przy $1 przyjmuje formę: $2. Ucz się ich razem."
  subject-case: Właściwa forma podmiotu to $1. Wskazuje ona jego rolę niezależnie od miejsca w zdaniu.
  object-case: "Osoba lub rzecz, której dotyczy czynność, przyjmuje formę: $1."
  receiver-case: "Osoba, której coś się daje, pokazuje lub mówi, przyjmuje formę: $1."
  owner-case: "Wyraz mówiący, do kogo lub czego coś należy, przyjmuje formę: $1."
  experiencer-case: "Osoba, która coś czuje, ma lub czegoś potrzebuje, przyjmuje formę: $1."
  complement-case: "Przy tym czasowniku to, kim ktoś jest lub się staje, przyjmuje formę: $1."
  location-case: "Aby powiedzieć, gdzie coś jest lub się dzieje, użyj formy: $1."
  destination-case: "Aby wskazać cel ruchu, użyj formy: $1."
  source-case: "Aby powiedzieć, gdzie coś się zaczyna lub skąd pochodzi, użyj formy: $1."
  means-case: "Narzędzie, środek transportu lub towarzystwo przyjmuje formę: $1."
  time-case: "Takie określenie czasu przyjmuje formę: $1."
  negation-case: "W zdaniu przeczącym to, czego brak lub czemu się przeczy, przyjmuje formę: $1."
  address-form: Imię lub tytuł ma osobną formę, gdy kogoś wołasz lub się do niego zwracasz.
  specific-object-marked: Dopełnienie ma znacznik, gdy chodzi o coś konkretnego, a nie ma go, gdy chodzi o coś dowolnego.
  animate-object: Dopełnienie oznaczające osobę lub zwierzę ma inną formę niż oznaczające rzecz.
  whole-or-partial-object: Forma dopełnienia pokazuje, czy czynność obejmuje całość, czy jest częściowa lub niedokończona.
  ergative-doer: Przy takim czasowniku wykonawca zakończonej czynności dostaje specjalny znacznik.
  topic-marker: $1 wskazuje temat zdania. Reszta zdania coś o nim mówi.
  subject-marker: $1 wskazuje podmiot, czyli to, co działa, istnieje lub jest opisywane.
  object-marker: $1 wskazuje dopełnienie, czyli osobę lub rzecz, której dotyczy czynność.
  receiver-marker: $1 wskazuje osobę, do której coś trafia lub dla której coś się robi.
  place-marker: $1 wskazuje, gdzie ktoś lub coś jest.
  action-place-marker: $1 wskazuje, gdzie odbywa się czynność, a nie gdzie coś po prostu jest.
  destination-marker: $1 wskazuje cel ruchu.
  source-marker: $1 wskazuje, gdzie coś się zaczyna lub skąd pochodzi.
  time-marker: $1 wskazuje, kiedy coś się dzieje.
  means-marker: $1 wskazuje narzędzie, środek transportu lub sposób.
  position-noun: $1 nazywa położenie i razem z rzeczownikiem mówi, gdzie dokładnie coś jest.
  modifier-linker: $1 wiąże określenie z wyrazem, który ono opisuje.
  possession-with: $1 łączy właściciela z tym, co do niego należy.
  possessive-ending: Końcówka przy nazwie rzeczy wskazuje, czyja ona jest.
  possessive-agrees: Wyraz dzierżawczy dostosowuje formę do posiadanej rzeczy.
  own-possessive: Gdy właściciel jest podmiotem tego samego zdania, użyj $1.
  ezafe-link: Samogłoska łącząca wiąże rzeczownik ze stojącym po nim określeniem lub właścicielem.
  construct-state: "Dwa rzeczowniki tworzą łańcuch: najpierw rzecz, potem właściciel. Tylko ostatni może mieć rodzajnik."
  pronoun-in-word: Zaimek nie stoi tu osobno, lecz jest częścią innego wyrazu.
  pronoun-repeats-noun: $1 wskazuje osobę lub rzecz nazwaną też w innym miejscu zdania. Ta konstrukcja wymaga obu wyrazów.
  reflexive-verb: W tym znaczeniu czasownik łączy się z wyrazem $1, który odsyła do podmiotu.
  inclusive-we: "Oba wyrazy znaczą „my”: $1 obejmuje rozmówcę, a $2 go nie obejmuje."
  verb-agrees: Czasownik dostosowuje swoją formę do podmiotu.
  verb-agrees-gender: Ta forma czasownika wskazuje także rodzaj podmiotu.
  verb-agrees-with-object: W tej konstrukcji czasownik zgadza się z przedmiotem czynności, a nie z jej wykonawcą.
  verb-form-after: "Po $1 czasownik przyjmuje formę: $2."
  verb-form-before: "Przed $1 czasownik przyjmuje formę: $2."
  plain-verb-with: Czasownik przy $1 zostaje w formie podstawowej, bez żadnych dodatków.
  one-verb-changes: Tylko jeden czasownik w grupie wyraża osobę i czas. Drugi ma stałą formę.
  verb-linker: $1 łączy czasownik z wyrazem, od którego ten zależy.
  auxiliary-forms-tense: "Czasownik posiłkowy $1 tworzy z głównym czasownikiem formę: $2."
  auxiliary-choice: "Każdy czasownik ma w czasie przeszłym swój czasownik posiłkowy: $1 łączy się z $2."
  helper-carries-tense: Pytania i przeczenia wymagają czasownika posiłkowego $1, który wyraża czas zamiast głównego czasownika.
  negative-verb: "$1 to czasownik przeczący: jest zarazem orzeczeniem i przeczeniem."
  negative-in-verb: Przeczenie jest częścią czasownika, więc osobny wyraz nie jest potrzebny.
  negative-concord: Samo $1 nie wystarcza do zaprzeczenia. Czasownik też musi być zaprzeczony.
  single-negative: $1 już tworzy zdanie przeczące, więc nie dodaje się drugiego przeczenia.
  split-verb: $1 to jeden czasownik z dwóch części, które w zdaniu mogą stać osobno.
  light-verb: $1 tworzy z innym wyrazem jeden czasownik. Znaczenie niesie ten drugi wyraz.
  compound-verb-nuance: Po innym czasowniku $1 traci własne znaczenie i wskazuje zakończenie, kierunek lub to, kto korzysta.
  perfective-for-whole: Ta forma czasownika przedstawia czynność jako jedną, zakończoną całość.
  imperfective-for-ongoing: Ta forma czasownika przedstawia czynność jako trwającą lub powtarzaną, bez względu na jej koniec.
  perfect-for-result: Ta forma mówi o czymś, co już się stało i nadal ma znaczenie.
  present-for-habit: Ta forma czasownika mówi o tym, co dzieje się regularnie lub jest ogólną prawdą.
  present-for-future: Czas teraźniejszy może wyrażać przyszłość, gdy wynika to z reszty zdania.
  present-for-continuing: O czymś, co zaczęło się wcześniej i nadal trwa, mówi się w czasie teraźniejszym.
  perfect-for-continuing: Coś, co zaczęło się wcześniej i nadal trwa, wymaga perfektu, a nie czasu teraźniejszego.
  tense-matches-time: Forma czasownika musi pasować do czasu, który wyznacza reszta zdania.
  new-situation: "$1 wskazuje, że sytuacja się zmieniła: teraz jest inaczej niż przedtem."
  lasting-state: $1 oznacza stan, który trwa po czynności, która go wywołała.
  subjunctive-for-unreal: Czasownik ma osobną formę, gdy wyraża pragnienie, wątpliwość lub wyobrażenie, a nie fakt.
  hearsay-form: Ta forma czasownika wskazuje, że mówiący o czymś słyszał lub się tego domyślił, ale tego nie widział.
  linking-verb-form: Forma $1 łączy tę czynność z następnym czasownikiem, który wyraża czas obu.
  motion-verb-kind: Czasowniki ruchu zależą od sposobu poruszania się i od tego, czy chodzi o jeden raz, czy o wiele. Tu trzeba użyć $1.
  actor-voice: Ta forma czasownika stawia w centrum zdania wykonawcę czynności.
  object-voice: Ta forma czasownika stawia w centrum zdania osobę lub rzecz, której czynność dotyczy.
  transitive-pair: $1 oznacza, że coś dzieje się samo, a $2 – że ktoś to powoduje.
  be-for-identity: $1 łączy osobę lub rzecz z tym, kim lub czym ona jest.
  be-for-state: $1 mówi, w jakim stanie lub gdzie ktoś lub coś jest, a nie czym jest.
  animate-or-thing: O istotach żywych mówi się $1, a o rzeczach $2.
  vowel-harmony: Samogłoska końcówki lub partykuły dopasowuje się do poprzedzających ją samogłosek.
  form-by-next-sound: O wyborze formy $1 decyduje pierwsza głoska następnego wyrazu.
  form-by-previous-sound: O wyborze formy $1 decyduje poprzedzająca ją głoska.
  stem-changes: W wyrazie $1 zmienia się nie tylko końcówka, ale i środek, więc ucz się jego form po kolei.
  contraction: Gdy $1 stoi obok $2, zlewają się w jeden wyraz.
  polite-you: $1 to uprzejmy zwrot do rozmówcy, na przykład osoby obcej lub starszej.
  polite-ending: $1 wyraża uprzejmość wobec rozmówcy, nie zmieniając znaczenia.
  honorific-form: $1 wyraża szacunek dla osoby, o której mowa. Nie mów tak o sobie.
  humble-form: $1 wyraża skromność wobec siebie i swoich, a przez to szacunek dla drugiej osoby.
  kin-term-as-pronoun: Do ludzi mówi się wyrazem stosownym do ich wieku i relacji z nimi. Tutaj jest to $1.
  subject-in-verb: Forma czasownika już wskazuje, o kogo chodzi, więc zaimek osobowy dodaje się tylko dla podkreślenia.
  left-unsaid: To, co wynika z sytuacji, po prostu się pomija.
  no-verb-be: Czasownik „być” nie jest tu potrzebny. Wystarczy postawić obie części obok siebie.
  time-from-context: Czasownik nie odmienia się przez czasy. O tym, kiedy coś się dzieje, mówią określenia czasu lub sytuacja.
  impersonal-no-subject: To zdanie opisuje sytuację bez wykonawcy, więc nie ma podmiotu.
  no-linker-needed: Zdania po prostu stoją obok siebie. Ich związek wynika z kolejności i sensu.
  verb-singular-before-subject: Czasownik przed podmiotem ma zawsze liczbę pojedynczą. Zgadza się z nim tylko w rodzaju.
  number-opposite-gender: Liczebniki od trzech do dziesięciu mają końcówkę żeńską przy rzeczowniku męskim, a tracą ją przy żeńskim.
  subjunctive-for-future: Po $1 przyszłe zdarzenie wyraża się trybem łączącym, a nie zwykłym czasem teraźniejszym czy przyszłym.
  form-of-word: "$1 ma w tym użyciu osobną formę: $2."
  person-ending-on: Końcówkę osobową dołącza się tu do $1.
  subject-as-owner: W takim zdaniu podmiot ma formę właściciela, a czasownik dostaje odpowiednią końcówkę dzierżawczą.
  neutral-degree-word: Sam przymiotnik sugeruje porównanie. $1 tworzy zwykłe stwierdzenie i nie musi znaczyć „bardzo”.
  sums-up-before-verb: $1 obejmuje wszystkie wymienione wcześniej osoby, rzeczy lub przypadki i stoi przed czasownikiem.
  result-reachable: $1 między czynnością a jej wynikiem mówi, czy ten wynik da się osiągnąć.
  word-needed: Ta konstrukcja jest niepełna bez $1.
  word-not-needed: Pozostałe wyrazy wystarczą, więc $1 to o jeden wyraz za dużo.
  fixed-pair: "$1 i $2 tworzą parę: jedno wymaga drugiego."
  fixed-expression: $1 to stałe wyrażenie. Naucz się go w całości, nie zmieniając wyrazów ani ich kolejności.
  verb-takes-preposition: $1 łączy się z dopełnieniem za pomocą $2. Ucz się ich razem.
  verb-takes-direct-object: $1 łączy się z dopełnieniem bezpośrednio, bez przyimka.
  word-for-this-sense: W tym znaczeniu mówi się $1. Podobnego $2 używa się w innych sytuacjach.
  form-needed: "Ta konstrukcja wymaga formy: $1."
  form-matches-speaker: Ten wyraz zależy od tego, kto mówi, na przykład mężczyzna czy kobieta.
  form-matches-listener: "Forma musi pasować do rozmówców: ich płci, liczby i tego, jak dobrze się znacie."
  negation-with: $1 tworzy przeczenie w tego rodzaju zdaniu.
  negation-around-verb: "Przeczenie ma dwie części: $1 stoi przed czasownikiem, a $2 po nim."
  question-with: Dodanie $1 zmienia zdanie w pytanie, na które odpowiada się „tak” lub „nie”.
  question-by-intonation: Pytanie może mieć szyk zdania oznajmującego. Wskazuje na nie tylko intonacja lub znak zapytania.
  question-by-alternatives: Zapytaj, zestawiając formę twierdzącą z przeczącą, jak w $1.
  have-with: "$1 mówi, że ktoś coś ma: właściciel jest podmiotem, a rzecz dopełnieniem."
  have-as-existence: Aby wyrazić posiadanie, powiedz za pomocą $1, że rzecz jest u właściciela lub dla niego.
  existence-with: $1 mówi, że coś istnieje lub gdzieś się znajduje.
  absence-with: $1 mówi, że czegoś gdzieś nie ma albo że ktoś tego nie posiada.
  like-with: Przy $1 podmiotem jest osoba, która lubi, a dopełnieniem to, co lubi.
  liked-thing-is-subject: Przy $1 podmiotem jest to, co się podoba lub czego się pragnie, a nie osoba, która to czuje.
  want-with: $1 mówi, co ktoś chce mieć lub zrobić.
  command-form: Aby wydać polecenie, użyj trybu rozkazującego. Nie trzeba nazywać rozmówcy.
  negative-command-with: Aby powiedzieć komuś, żeby czegoś nie robił, użyj $1.
  suggestion-with: $1 wyraża propozycję, by zrobić coś razem.
  ability-with: $1 mówi, że ktoś może lub potrafi coś zrobić.
  skill-or-possibility: $1 oznacza wyuczoną umiejętność, a $2 to, na co pozwalają okoliczności.
  past-with: $1 wskazuje, że czynność już się odbyła.
  past-negation-with: Aby powiedzieć, że coś się nie wydarzyło, użyj $1.
  future-with: $1 wskazuje, że czynność dopiero nastąpi.
  plan-with: $1 przedstawia czynność jako czyjś zamiar.
  progressive-with: $1 wskazuje, że czynność trwa w chwili, o której mowa.
  simple-form-for-progress: Zwykła forma czasownika wyraża też czynność, która właśnie trwa. Można to uściślić określeniem czasu.
  adverb-with: $1 zmienia nazwę cechy w określenie sposobu.
  comparative-with: $1 wskazuje, że ktoś lub coś ma daną cechę w większym stopniu.
  than-with: $1 wskazuje, z czym coś się porównuje.
  superlative-with: $1 wyróżnia to, co ma daną cechę w najwyższym stopniu.
  equality-with: $1 mówi, że dwie osoby lub rzeczy mają daną cechę w tym samym stopniu.
  necessity-with: $1 mówi, że coś trzeba zrobić.
  advice-with: $1 przedstawia czynność jako dobry pomysł, a nie obowiązek.
  reason-with: $1 wskazuje przyczynę. Druga część zdania mówi, co ona wyjaśnia.
  contrast-with: $1 łączy dwie myśli, gdy druga przeczy temu, co sugeruje pierwsza.
  consequence-with: $1 prowadzi od faktu do tego, co z niego wynika.
  request-with: $1 zmienia polecenie w uprzejmą prośbę.
  experience-with: $1 mówi o tym, czy coś się komuś kiedykolwiek w życiu zdarzyło.
  already-with: $1 mówi, że coś już się stało, może wcześniej, niż się spodziewano.
  still-with: $1 mówi, że sytuacja trwa bez zmian.
  not-yet-with: $1 mówi, że coś dotąd się nie stało, ale nadal się tego oczekuje.
  that-clause-with: $1 czyni z całego zdania treść tego, co ktoś mówi, myśli lub wie.
  when-with: $1 wskazuje zdarzenie, które wyznacza czas innego zdarzenia.
  relative-with: $1 wiąże zdanie przydawkowe z rzeczownikiem i pomaga wskazać, o kogo lub o co chodzi.
  relative-word-form: Zaimek względny zgadza się z opisywanym rzeczownikiem, ale jego przypadek zależy od roli w zdaniu podrzędnym.
  relative-by-verb-form: Dzięki formie $1 całe zdanie może opisywać rzeczownik bez zaimka względnego.
  relative-correlative: $1 otwiera zdanie opisujące, a $2 odsyła do niego w zdaniu głównym.
  condition-with: $1 wskazuje warunek, który naprawdę może się spełnić. Drugie zdanie podaje skutek.
  unless-with: $1 wskazuje jedyny przypadek, w którym zdanie główne nie byłoby prawdziwe.
  as-long-as-with: $1 mówi, że jedno obowiązuje, dopóki obowiązuje drugie.
  background-and-event: $1 oznacza to, co trwało, a $2 – zdarzenie, które wtedy nastąpiło.
  before-with: "$1 wskazuje czynność późniejszą: główne zdarzenie ją poprzedza."
  after-with: $1 wskazuje czynność, która kończy się najpierw. Główne zdarzenie następuje po niej.
  purpose-with: $1 wskazuje cel czynności, czyli to, co ktoś chce osiągnąć.
  purpose-for-other-with: "$1 wskazuje cel z własnym podmiotem: ktoś działa, żeby mogło się stać coś innego."
  reported-tense-shifts: Gdy przytaczasz wcześniejszą wypowiedź, czasownik cofa się o jeden czas.
  reported-tense-stays: Mowa zależna zachowuje czas, którego użył mówiący.
  indirect-question-with: $1 wskazuje pytanie umieszczone wewnątrz innego zdania.
  indirect-question-order: Pytanie wewnątrz innego zdania ma szyk zdania podrzędnego, a nie pytania zadanego wprost.
  ask-someone-with: $1 wskazuje czynność, o którą się kogoś prosi lub którą mu się nakazuje.
  duration-with: $1 wskazuje, jak długo coś trwa.
  since-with: $1 odmierza czas od początku czegoś do teraz.
  past-habit-with: $1 mówi o tym, co dawniej działo się regularnie, a dziś być może już nie.
  start-stop-with: $1 łączy się z czynnością i mówi, że ta się zaczyna, trwa lub ustaje.
  become-with: $1 oznacza przejście w nowy stan.
  passive-with: Zdanie z $1 mówi o tym, co się z kimś lub czymś robi. Wykonawcę można pominąć.
  agent-with: $1 wskazuje wykonawcę czynności, gdy zdanie mówi o tym, kto lub co jej podlega.
  people-in-general-with: $1 mówi o tym, co ogólnie robią ludzie, bez wskazywania nikogo.
  possibility-with: $1 przedstawia coś jako możliwe, ale niepewne.
  deduction-with: $1 wskazuje wniosek, który mówiący wyciąga z faktów.
  seeming-with: $1 wyraża wrażenie, nie przesądzając, że to fakt.
  too-much-with: $1 mówi, że coś przekracza właściwą miarę.
  enough-with: $1 mówi, że czegoś jest tyle, ile trzeba.
  although-with: $1 wprowadza fakt, mimo którego zdanie główne pozostaje prawdziwe.
  unreal-condition-with: $1 wskazuje warunek tylko wyobrażony, niezgodny z rzeczywistością.
  unreal-result-with: $1 pokazuje, co by się stało, gdyby było inaczej.
  past-form-for-unreal: Forma przeszła oznacza tu nierzeczywistość, a nie przeszłość.
  wish-with: $1 wyraża życzenie, żeby było inaczej, niż jest.
  unreal-past-with: $1 opisuje przeszłość, która się nie wydarzyła i której nie da się już zmienić.
  should-have-with: $1 mówi, co należało zrobić, i daje do zrozumienia, że stało się inaczej.
  have-done-with: $1 wskazuje, że podmiot zleca pracę, a wykonuje ją ktoś inny.
  causative-with: $1 wskazuje, że ktoś lub coś skłania kogoś do działania.
  permission-with: $1 wskazuje, że komuś wolno coś zrobić.
  degree-result-with: $1 łączy duże nasilenie czegoś z jego skutkiem.
  the-more-with: $1 wskazuje jedną zmianę, a $2 drugą, która idzie z nią w parze.
  in-step-with: $1 wskazuje, że jedno zmienia się wraz z drugim.
  earlier-past-with: $1 wskazuje, że coś stało się jeszcze przed inną chwilą w przeszłości.
  as-soon-as-with: $1 wskazuje, że jedno zdarzenie następuje natychmiast po drugim.
  until-with: $1 wskazuje moment, do którego coś trwa.
  empty-negative: Przy $1 czasownik ma przeczenie, które należy do konstrukcji i niczemu nie zaprzecza.
  not-only-with: $1 mówi, że pierwsza rzecz to nie wszystko, a $2 dodaje następną.
  either-or-with: $1 przedstawia możliwości, z których ma zajść jedna.
  neither-nor-with: $1 wyklucza po kolei każdą z wymienionych możliwości.
  whose-with: $1 opisuje osobę lub rzecz przez coś, co do niej należy.
  where-clause-with: $1 opisuje miejsce przez to, co się w nim dzieje.
  extra-information: Ta część dodaje coś mimochodem. Bez niej też wiadomo, o kogo lub o co chodzi.
  instead-with: $1 wskazuje to, z czego się rezygnuje na rzecz czegoś innego.
  without-doing-with: $1 wskazuje czynność, do której nie dochodzi przy czynności głównej.
  preference-with: $1 zestawia dwie możliwości i wskazuje, którą ktoś woli.
  hearsay-with: $1 przekazuje to, co się mówi lub sądzi, bez ręczenia za prawdę.
  demand-takes-form: "To, co się zaleca lub czego się żąda, nie jest jeszcze faktem, więc czasownik przyjmuje formę: $1."
  whereas-with: $1 zestawia dwa fakty, żeby pokazać, czym się różnią.
  despite-with: $1 wskazuje przeszkodę, która nie zmienia wyniku.
  even-if-with: $1 wprowadza wyobrażony przypadek, w którym wynik i tak byłby ten sam.
  single-out-with: "$1 wyróżnia jedną część zdania: właśnie to i nic innego."
  lead-up-with: Część z $1 budzi oczekiwanie, a reszta zdania podaje to, co najważniejsze.
  no-matter-with: "$1 nie przesądza stopnia ani wyboru: wynik jest w każdym przypadku ten sam."
  whether-or-not-with: $1 obejmuje obie możliwości i mówi, że żadna nie zmienia wyniku.
  mixed-condition: Warunek opisuje inną przeszłość, a skutek mówi, jak byłoby teraz.
  past-deduction-with: $1 prowadzi od tego, co wiadomo teraz, do tego, co zapewne stało się wcześniej.
  accompanying-with: $1 wskazuje czynność lub stan towarzyszący czynności głównej.
  shared-subject: To krótkie zdanie nie ma własnego podmiotu. Dzieli go z głównym czasownikiem.
  action-as-noun-with: $1 ujmuje czynność jako rzeczownik, dzięki czemu może ona być podmiotem lub dopełnieniem.
  formal-link-with: $1 to oficjalny sposób wskazania podstawy wypowiedzi lub sprawy, której ona dotyczy.
  tendency-with: $1 mówi, że coś zdarza się często, choć niekoniecznie zawsze.
  partial-denial-with: $1 przeczy tylko części twierdzenia lub jednemu jego rozumieniu. Reszta może być prawdą.
  provided-with: "$1 stawia wymóg: umowa obowiązuje tylko wtedy, gdy zostanie on spełniony."
  in-case-with: $1 wskazuje coś, co może się zdarzyć i na co warto się przygotować.
  otherwise-with: $1 wprowadza to, co się stanie, jeśli nie zrobi się tego, o czym była mowa.
  only-after-with: $1 podkreśla, że coś dzieje się dopiero w tym momencie, nie wcześniej.
  as-if-with: $1 porównuje sytuację z inną, tylko wyobrażoną.
  just-as-with: "$1 wskazuje analogię: co jest prawdą w jednym przypadku, jest nią i w drugim."
  let-alone-with: "$1 łączy dwa przypadki: skoro już jeden jest wątpliwy, drugi nie wchodzi w grę."
  far-from-with: $1 odrzuca pewien opis i sugeruje, że bliższe prawdy jest jego przeciwieństwo.
  not-so-much-with: $1 zestawia dwa opisy i odsuwa jeden na rzecz trafniejszego.
  double-negative: Dwa przeczenia się tu znoszą i dają twierdzenie – ostrożne albo wymowne.
  understatement-with: $1 ujmuje rzecz powściągliwie, a rozmówca ma się domyślić czegoś znacznie mocniejszego.
  rhetorical-question: To pytanie nie wymaga odpowiedzi. Daje do zrozumienia, że jest ona oczywista.
  parallel-halves: Obie połowy są zbudowane tak samo, więc wyrazy, którymi się różnią, rzucają się w oczy.
  formal-duty-with: W tekstach oficjalnych $1 określa, do czego ktoś jest zobowiązany.
  formal-right-with: W tekstach oficjalnych $1 określa, do czego ktoś ma prawo.
  remote-condition-with: $1 oficjalnie wprowadza przypadek mało prawdopodobny, ale możliwy.
  extent-with: $1 dotyczy tego, w jakim stopniu coś jest prawdą, a nie czy nią jest.
  deny-inference-with: $1 nie podważa faktu, ale odrzuca wniosek, który można by z niego wyciągnąć.
  soften-with: $1 łagodzi wypowiedź i zostawia miejsce na zdanie rozmówcy.
  tactful-refusal-with: $1 przedstawia odmowę jako przykrą konieczność, a nie brak chęci.
  literary-form: $1 należy do języka oficjalnego lub literackiego. Na co dzień mówi się prościej.
  foreshadow-with: $1 wybiega z chwili w przeszłości ku temu, co dopiero miało nastąpić.
  nested-clauses: Jedno zdanie mieści się w drugim. Każde zachowuje własny szyk i jest jednym członem większej całości.
  were-it-not-with: $1 każe sobie wyobrazić brak jednej rzeczy, żeby pokazać, że to ona przesądziła o wszystkim.
  on-the-verge-with: $1 wskazuje chwilę tuż przed jakimś zdarzeniem.
  nearly-with: $1 mówi, że coś o mało się nie stało.
  repeat-left-out: Wyrazy, które tylko by się powtórzyły, są pominięte. Rozmówca uzupełnia je z drugiej połowy zdania.
  stand-in-word: $1 zastępuje wyrazy, które już padły, więc nie trzeba ich powtarzać.
  former-latter-with: $1 odsyła do pierwszej z dwóch wymienionych rzeczy, a $2 do drugiej.
  respectively-with: "$1 łączy po kolei dwa wyliczenia: pierwsze z pierwszym, drugie z drugim."
  concede-return-with: $1 przyznaje w czymś rację, a $2 wraca do tego, co mówiący naprawdę chce powiedzieć.
  all-the-more-with: $1 mówi, że pewna przyczyna dodatkowo coś wzmacnia.
  verb-partner-position: "Przedrostek lub słowo, które tworzy całość z czasownikiem, zwykle stoi tuż przed nim. Przy przeczeniu, akcentowanym słowie lub rozkazie przechodzi za czasownik."
  verb-marks-definite-object: "Czasownik ma dwa zestawy końcówek: jeden przy dopełnieniu określonym, drugi przy każdym innym lub gdy dopełnienia nie ma."
  verb-after-clitics: "Krótkie, nieakcentowane słowa najpierw zajmują swoje stałe miejsce, a czasownik stoi po nich."
