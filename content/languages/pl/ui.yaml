action.continue: Dalej
action.back: Wstecz
action.close: Zamknij
action.cancel: Anuluj
action.retry: Ponów
action.skip: Pomiń
action.start: Zacznij
action.listen: Posłuchaj
action.listen-slowly: Odtwórz wolniej
action.clear-search: Wyczyść wyszukiwanie
action.home: Wróć do ścieżki
state.loading: Wczytywanie…
state.no-results: Nic nie znaleziono. Spróbuj innej pisowni.

role.subject: Podmiot
role.verb: Orzeczenie
role.object: Dopełnienie
role.complement: Orzecznik
role.time: Czas
role.place: Miejsce
role.receiver: Odbiorca
role.topic: Temat
role.experiencer: Kogo dotyczy
role.manner: Jak lub dlaczego
role.link: Spójnik
role.other: Inne

context.by: mówi {{who}}
context.to: "adresat: {{who}}"
context.about: "o kim: {{who}}"
context.female: "{{name}} (k.)"
context.male: "{{name}} (m.)"
context.a-man: mężczyzna
context.a-woman: kobieta
context.men: mężczyźni
context.women: kobiety
context.a-group: grupa osób
context.familiar: na ty
context.polite: oficjalnie
context.inclusive: „my” z rozmówcą
context.exclusive: „my” bez rozmówcy

gloss.here: "{{literal}}, tutaj: {{sense}}"
why.now.first: Tutaj ta część stoi na początku.
why.now.last: Tutaj ta część stoi na końcu.
why.now.after: Tutaj ta część stoi po {{phrase}}.
why.usual.first: Częściej stoi na początku.
why.usual.last: Częściej stoi na końcu.
why.usual.after: Częściej stoi po {{phrase}}.

route.title: Układaj słowa w zdania
route.source: Mój język
route.target: Chcę poznać
route.search: Szukaj języka
route.same: Aby przejść dalej, wybierz dwa różne języki.

level.title: Od czego chcesz zacząć?
level.skipping: Niższe poziomy zostaną oznaczone jako pominięte. Zawsze możesz do nich wrócić.
level.start: Zacznij od {{level}}
level.A1.name: Początkujący
level.A1.can: Umiem powiedzieć proste rzeczy o sobie i codziennym życiu.
level.A2.name: Podstawowy
level.A2.can: Umiem mówić o przeszłości i planach oraz podawać powody.
level.B1.name: Średnio zaawansowany
level.B1.can: Umiem łączyć myśli, stawiać warunki i przytaczać cudze słowa.
level.B2.name: Wyższy średnio zaawansowany
level.B2.can: Umiem snuć przypuszczenia, wyrażać żal i argumentować.
level.C1.name: Zaawansowany
level.C1.can: Umiem podkreślić to, co ważne, zgłosić zastrzeżenie i negocjować.
level.C2.name: Biegły
level.C2.can: Umiem mówić z ironią i taktem, stylem oficjalnym i literackim.

placement.offer: Nie wiesz? Ułóż pięć zdań
placement.pass: Nie wiem
placement.result: Proponujemy zacząć od {{level}}
placement.score: "Poprawne odpowiedzi: {{right}} z {{total}}"
placement.other: Wybierz inny poziom

path.power: Moc budowania zdań
path.due: do powtórki
path.growing: "Konstrukcje w trakcie nauki: {{number}}"
path.level-share: "Opanowane konstrukcje {{level}}: {{done}} z {{total}}"
path.resume: Dalej · krok {{step}} z {{total}}
path.free-units: Pierwsze trzy lekcje A1 są bezpłatne.
path.show-free: Pokaż je
path.change-route: Zmień języki

status.locked: Zablokowana
status.premium: Premium
status.available: Dostępna
status.in-progress: W trakcie
status.completed: Ukończona
status.skipped: Pominięta

unit.locked: Aby otworzyć tę lekcję, ukończ poprzednią.
unit.leave: Zapisz i wyjdź
unit.progress: Postęp
unit.review: Powtórka lekcji
unit.complete: Lekcja ukończona!
unit.level-complete: Poziom {{level}} ukończony!
unit.accuracy: Poprawność
unit.sentences: Zdania
unit.words: Słowa
unit.learned: Przećwiczony materiał
unit.almost: Już prawie
unit.almost-why: Do ukończenia lekcji potrzebujesz {{needed}}. Jeszcze jedna powtórka pomoże utrwalić materiał.
unit.review-again: Powtórz jeszcze raz

match.title: Połącz słowa w pary
match.right: Pasuje.
match.wrong: Te słowa do siebie nie pasują.

pattern.title: Nowa konstrukcja
pattern.shape: Jak się ją tworzy
pattern.example: Przykład

build.title: Ułóż zdanie
build.answer: Twoja odpowiedź
build.bank: Kafelki
build.check: Sprawdź
build.hint: Podpowiedź
build.hint-step: Podpowiedź {{step}} z 3
build.hint-role: "Następna część: {{role}}"
build.hint-placed: Następny kafelek to {{word}}.
build.hint-done: Niczego nie brakuje. Sprawdź odpowiedź.
build.hint-extra: Zdanie kończy się przed {{word}}.
build.right: Dobrze!
build.wrong: Niezupełnie
build.wrong-at: Spójrz na pozycję {{position}}.
build.missing: Czegoś jeszcze brakuje.
build.tries: "Pozostałe próby: {{number}}"
build.solution: Oto rozwiązanie
build.placed: Dodano {{word}}.
build.removed: Usunięto {{word}}.
build.insert: Wstaw przed {{word}}
build.tip: Przytrzymaj kafelek, aby zobaczyć znaczenie. Dotknij między kafelkami, aby wstawić tam następny.
build.object: Moja odpowiedź była dobra
build.objected: Zapisano. Ta odpowiedź nie liczy się jako błąd. Znajdziesz ją w Ustawieniach.

type.title: Wpisz zdanie
type.by-reading: Możesz też użyć liter łacińskich.
type.show-tiles: Pokaż kafelki
type.accents: "Uważaj na pisownię: {{word}}"
type.other-form: "{{typed}} to inna forma. Zwróć uwagę na znaki przy literach."
type.other-word: W tym zdaniu jest inne słowo niż {{typed}}, więc odpowiedź nie została oceniona. Spróbuj ponownie lub wyświetl kafelki.

listen.title: Ułóż to, co słyszysz
listen.cannot: Nie mogę teraz słuchać

find.title: "Wskaż tę część: {{role}}"

xray.button: Rentgen
xray.title: Rentgen zdania
xray.meaning: Znaczenie
xray.why: Dlaczego tutaj
xray.unsaid: Warto wiedzieć
xray.also: Też poprawnie
xray.more: Pokaż więcej
xray.clause.main: Zdanie główne
xray.clause.adverbial: Zdanie podrzędne
xray.clause.relative: Zdanie przydawkowe

word.form: Forma słownikowa
word.sentences: Zdania z tym słowem

correct.title: Wskaż błąd
correct.choose: Wybierz, co tu pasuje
correct.not-here: Ta część jest poprawna. Szukaj dalej.

story.title: Historyjka
story.tip: Dotknij zdania, aby zobaczyć jego tłumaczenie i rentgen.
story.question: Pytanie {{number}} z {{total}}
story.translate: Pokaż tłumaczenie
story.reread: Przeczytaj jeszcze raz

speak.title: Powiedz na głos
speak.record: Nagraj
speak.stop: Zatrzymaj
speak.play: Odtwórz
speak.recording: Nagrywanie… do 15 sekund
speak.private: Nagranie zostaje na tym urządzeniu i jest usuwane po wyjściu z aplikacji.
speak.reason: Mikrofon pozwala nagrać zdanie i posłuchać swojej wymowy. Nagrania nigdy nie opuszczają urządzenia.
speak.denied: Mikrofon jest wyłączony
speak.open-settings: Otwórz ustawienia
speak.browser-steps: Zezwól tej stronie na użycie mikrofonu w ustawieniach przeglądarki i spróbuj ponownie.
speak.failed: Nie udało się nagrać. Spróbuj ponownie.
speak.no-voice: To urządzenie nie ma głosu dla tego języka. Możesz go dodać w ustawieniach zamiany tekstu na mowę.

review.title: Powtórka
review.empty: "Nic do powtórzenia. Następna powtórka: {{time}}"
review.none-yet: Nie ma jeszcze czego powtarzać. Tu trafi to, czego nauczysz się w lekcjach.
review.weakest: Ćwicz najsłabsze konstrukcje
review.done: Powtórka zrobiona!
review.remaining: "Pozostało: {{number}}"
review.more: Ćwicz dalej

words.title: Słowa
words.search: Szukaj słów
words.empty: Tu pojawią się słowa, których się nauczysz.
words.first-unit: Zacznij pierwszą lekcję
words.strength: Znajomość {{box}} z 5
words.due-now: Do powtórki
words.due: "Następna powtórka: {{date}}"

patterns.title: Konstrukcje
patterns.search: Szukaj konstrukcji
patterns.practice: Poćwicz
patterns.mastered: Opanowana
patterns.growing: W trakcie nauki
patterns.new: Nierozpoczęta

progress.title: Postępy
progress.power-how: Konstrukcja jest opanowana, gdy w ciągu kilku dni odtworzysz z pamięci wszystkie pięć jej zdań. Wyższe poziomy dają więcej mocy.
progress.mastered: Opanowane konstrukcje
progress.units: Ukończone lekcje
progress.of: "{{done}} z {{total}}"
progress.days: Ostatnie 30 dni
progress.streak_one: "{{count}} dzień z rzędu"
progress.streak_few: "{{count}} dni z rzędu"
progress.streak_many: "{{count}} dni z rzędu"
progress.streak_other: "{{count}} dnia z rzędu"
progress.studied: "Dni nauki: {{number}}"

paywall.title: Odblokuj cały kurs
paywall.levels: Wszystkie lekcje, od A1 do C2
paywall.routes: Wszystkie języki, w dowolnej parze
paywall.offline: Bez internetu, bez reklam i bez konta
paywall.plan: Premium na rok
paywall.price: "{{price}} rocznie"
paywall.trial_one: "{{count}} dzień za darmo, potem {{price}} rocznie."
paywall.trial_few: "{{count}} dni za darmo, potem {{price}} rocznie."
paywall.trial_many: "{{count}} dni za darmo, potem {{price}} rocznie."
paywall.trial_other: "{{count}} dnia za darmo, potem {{price}} rocznie."
paywall.renewal: Subskrypcja odnawia się co roku, dopóki jej nie anulujesz. Aby uniknąć opłaty, anuluj ją na koncie w sklepie co najmniej 24 godziny przed końcem okresu rocznego lub próbnego.
paywall.unavailable: Cena niedostępna
paywall.buy: Kup
paywall.restore: Przywróć zakup
paywall.manage: Zarządzaj subskrypcją
paywall.nothing: Nie znaleziono aktywnej subskrypcji
paywall.pending: Zakup czeka na zatwierdzenie. Premium włączy się, gdy tylko sklep go potwierdzi.
paywall.failed: Sklep nie mógł wykonać tej operacji.
paywall.active: Premium jest aktywne
paywall.privacy: Polityka prywatności
paywall.terms: Warunki korzystania

settings.title: Ustawienia
settings.routes: Twoje języki
settings.routes-note: Każda para języków ma osobne postępy.
settings.add-route: Dodaj języki
settings.level: Poziom początkowy
settings.theme: Motyw
settings.theme.light: Jasny
settings.theme.dark: Ciemny
settings.theme.colourful: Kolorowy
settings.learning: Nauka
settings.speaking: Ćwiczenia z mówienia
settings.readings: Wymowa nad słowami
settings.typing: Wpisywanie dobrze znanych zdań w powtórkach
settings.listening: Ćwiczenia ze słuchu w powtórkach
settings.tile-speech: Czytaj kafelek po dotknięciu
settings.rate: Tempo mowy
settings.slower: Wolniej
settings.faster: Szybciej
settings.data: Twoje dane
settings.reset: Wyzeruj postępy
settings.reset-ask: Wyzerować postępy dla tych języków?
settings.reset-note: Ich lekcje, powtórki i słowa zostaną usunięte. Tego nie można cofnąć.

objections.title: Odpowiedzi, które uważasz za dobre
objections.note: Zostają na tym urządzeniu, chyba że je wyeksportujesz.
objections.export: Eksportuj listę
objections.clear: Wyczyść listę

backup.export: Eksportuj kopię zapasową
backup.import: Importuj kopię zapasową
backup.anki: Eksportuj zdania do Anki
backup.ask: Zastąpić postępy tą kopią zapasową?
backup.made: Zapisano {{date}}
backup.summary: "Ukończone lekcje: {{units}} · Pozycje w powtórkach: {{items}}"
backup.warning: Wszystkie postępy na tym urządzeniu zostaną zastąpione. Kopia nie obejmuje Premium.
backup.confirm: Zastąp
backup.done: Zaimportowano kopię zapasową.
backup.cut-off: Ta kopia jest niepełna lub uszkodzona. Niczego nie zmieniono.
backup.foreign: Ten plik nie jest kopią zapasową z tej aplikacji. Niczego nie zmieniono.
backup.newer: Ta kopia pochodzi z nowszej wersji. Najpierw zaktualizuj aplikację. Niczego nie zmieniono.
backup.too-large: Ten plik ma ponad 20 MB, więc nie może być kopią zapasową. Niczego nie zmieniono.
backup.failed: Nie udało się otworzyć lub zapisać pliku.

about.title: O aplikacji
about.version: Wersja {{version}}
about.privacy: Prywatność
about.privacy-text: Nie ma tu kont, reklam ani analityki. Twoje postępy i nagrania zostają na tym urządzeniu i nie trafiają do kopii w chmurze. Aby przenieść postępy, wyeksportuj kopię zapasową w Ustawieniach.
about.course: Jak powstał kurs
about.course-text: Kurs napisały i sprawdziły modele językowe sztucznej inteligencji. Nie sprawdzał go żaden rodzimy użytkownik języka, więc może zawierać błędy.
about.checked: Jak dokładnie sprawdzono każdy język
about.reviews: "Niezależne recenzje modeli: {{number}}"
about.blind-solve: Inny model rozwiązał część ćwiczeń, nie znając odpowiedzi.
about.spelled: Pisownię sprawdzono ze słownikiem.
about.not-spelled: Zabrakło wiarygodnego słownika do sprawdzenia pisowni.
about.least-checked: "Najsłabiej sprawdzone języki: {{languages}}"
about.licences: Licencje
about.licences-text: Treść kursu powstała na potrzeby tej aplikacji. Aplikacja korzysta z poniższych projektów o otwartym kodzie.

storage.save-failed: Nie udało się zapisać postępów. Zwolnij trochę miejsca i spróbuj ponownie.
storage.blocked: Ta przeglądarka blokuje zapis danych, więc po jej zamknięciu postępy przepadną.
storage.damaged: Część zapisanych postępów jest uszkodzona
storage.damaged-text: Możesz kontynuować z tym, co da się odczytać, albo zacząć od nowa. Niczego nie usunięto.
storage.keep: Zachowaj, co się da
storage.reset-keep-route: Wyzeruj, ale zachowaj języki
storage.reset-all: Wyzeruj wszystko
storage.newer: Postępy zapisano w nowszej wersji aplikacji. Zaktualizuj ją, aby kontynuować. Niczego nie zmieniono.

error.title: Coś poszło nie tak
error.text: Zapisane postępy są bezpieczne.
error.not-found: Ta strona nie istnieje.
error.pack: Nie udało się wczytać tego języka.
