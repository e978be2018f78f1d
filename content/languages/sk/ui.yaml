action.continue: Pokračovať
action.back: Späť
action.close: Zavrieť
action.cancel: Zrušiť
action.retry: Skúsiť znova
action.skip: Preskočiť
action.start: Začať
action.listen: Vypočuť
action.listen-slowly: Vypočuť pomaly
action.clear-search: Vymazať hľadanie
action.home: Späť na kurz
state.loading: Načítava sa…
state.no-results: Nič sa nenašlo. Skúste to napísať inak.

role.subject: Podmet
role.verb: Sloveso
role.object: Predmet
role.complement: Menná časť
role.time: Čas
role.place: Miesto
role.receiver: Príjemca
role.topic: Téma
role.experiencer: Koho sa to týka
role.manner: Ako či prečo
role.link: Spojka
role.other: Iné

context.by: "hovorí: {{who}}"
context.to: "počúva: {{who}}"
context.about: "o kom je reč: {{who}}"
context.female: "{{name}} (ž.)"
context.male: "{{name}} (m.)"
context.a-man: muž
context.a-woman: žena
context.men: skupina mužov
context.women: skupina žien
context.a-group: skupina
context.familiar: tykanie
context.polite: vykanie
context.inclusive: „my“ aj s poslucháčom
context.exclusive: „my“ bez poslucháča

gloss.here: "{{literal}}, tu: {{sense}}"
why.now.first: Tu stojí táto časť na začiatku.
why.now.last: Tu stojí táto časť na konci.
why.now.after: Tu stojí táto časť za výrazom {{phrase}}.
why.usual.first: Častejšie býva na začiatku.
why.usual.last: Častejšie býva na konci.
why.usual.after: Častejšie býva za výrazom {{phrase}}.

route.title: Skladajte zo slov vety
route.source: Môj jazyk
route.target: Jazyk, ktorý sa učím
route.search: Hľadať jazyk
route.same: Ak chcete pokračovať, vyberte dva rôzne jazyky.

level.title: Kde chcete začať?
level.skipping: Nižšie úrovne sa označia ako preskočené. Môžete sa k nim kedykoľvek vrátiť.
level.start: Začať od {{level}}
level.A1.name: Začiatočník
level.A1.can: Viem povedať jednoduché veci o sebe a o bežnom živote.
level.A2.name: Mierne pokročilý
level.A2.can: Viem hovoriť o minulosti, plánovať a uvádzať dôvody.
level.B1.name: Stredne pokročilý
level.B1.can: Viem spájať myšlienky, klásť podmienky a prerozprávať, čo hovoria iní.
level.B2.name: Pokročilý
level.B2.can: Viem vyjadriť predstavy aj ľútosť a obhájiť svoj názor.
level.C1.name: Veľmi pokročilý
level.C1.can: Viem zdôrazniť podstatné, spresniť tvrdenie a vyjednávať.
level.C2.name: Expert
level.C2.can: Ovládam iróniu, takt aj úradný či knižný štýl.

placement.offer: Neviete? Vyskúšajte si päť viet
placement.pass: Neviem
placement.result: Odporúčame začať od úrovne {{level}}
placement.score: "Správne odpovede: {{right}} z {{total}}"
placement.other: Vybrať inú úroveň

path.power: Sila v skladaní viet
path.due: na opakovanie
path.growing: "Rozpracované vzory: {{number}}"
path.level-share: "Zvládnuté vzory {{level}}: {{done}} z {{total}}"
path.resume: Pokračovať · krok {{step}} z {{total}}
path.free-units: Prvé tri lekcie úrovne A1 sú zadarmo.
path.show-free: Zobraziť ich
path.change-route: Zmeniť jazyky

status.locked: Zamknutá
status.premium: Premium
status.available: Dostupná
status.in-progress: Začatá
status.completed: Dokončená
status.skipped: Preskočená

unit.locked: Táto lekcia sa odomkne, keď dokončíte predchádzajúcu.
unit.leave: Uložiť a odísť
unit.progress: Pokrok
unit.review: Opakovanie lekcie
unit.complete: Lekcia dokončená!
unit.level-complete: Úroveň {{level}} dokončená!
unit.accuracy: Úspešnosť
unit.sentences: Vety
unit.words: Slová
unit.learned: Čo ste si precvičili
unit.almost: Už len kúsok
unit.almost-why: Na dokončenie lekcie potrebujete {{needed}}. Ešte jedno opakovanie vám pomôže učivo upevniť.
unit.review-again: Zopakovať znova

match.title: Spojte slová do dvojíc
match.right: Správna dvojica.
match.wrong: Tieto slová k sebe nepatria.

pattern.title: Nový vzor
pattern.shape: Ako sa tvorí
pattern.example: Príklad

build.title: Zložte vetu
build.answer: Vaša odpoveď
build.bank: Kartičky
build.check: Overiť
build.hint: Pomôcka
build.hint-step: Pomôcka {{step}} z 3
build.hint-role: "Nasleduje: {{role}}"
build.hint-placed: Ďalšia kartička je {{word}}.
build.hint-done: Nič nechýba. Overte si odpoveď.
build.hint-extra: Veta sa končí pred slovom {{word}}.
build.right: Správne!
build.wrong: Nie celkom
build.wrong-at: Pozrite sa na {{position}}. miesto.
build.missing: Ešte niečo chýba.
build.tries: "Zostávajúce pokusy: {{number}}"
build.solution: Tu je riešenie
build.placed: Pridali ste {{word}}.
build.removed: Odobrali ste {{word}}.
build.insert: Vložiť pred {{word}}
build.tip: Podržte kartičku a uvidíte jej význam. Ťuknite medzi dve kartičky, ak tam chcete vložiť ďalšiu.
build.object: Moja odpoveď bola správna
build.objected: Zaznamenané. Táto odpoveď sa nezaráta ako chyba a nájdete ju v Nastaveniach.

type.title: Napíšte vetu
type.by-reading: Môžete ju napísať aj latinkou.
type.show-tiles: Ukázať kartičky
type.accents: "Pozor na pravopis: {{word}}"
type.other-form: "{{typed}} je iný tvar. Všimnite si diakritiku."
type.other-word: V tejto vete je iné slovo ako {{typed}}, preto sa odpoveď nehodnotila. Skúste to znova alebo si zobrazte kartičky.

listen.title: Zložte, čo počujete
listen.cannot: Teraz nemôžem počúvať

find.title: "Ťuknite na túto časť: {{role}}"

xray.button: Röntgen
xray.title: Röntgen vety
xray.meaning: Význam
xray.why: Prečo práve tu
xray.unsaid: Dobré vedieť
xray.also: Správne je aj
xray.more: Zobraziť viac
xray.clause.main: Hlavná veta
xray.clause.adverbial: Vedľajšia veta
xray.clause.relative: Vzťažná veta

word.form: Základný tvar
word.sentences: Vety s týmto slovom

correct.title: Ťuknite na chybu
correct.choose: Vyberte, čo tam patrí
correct.not-here: Táto časť je v poriadku. Pozrite sa znova.

story.title: Príbeh
story.tip: Ťuknutím na vetu zobrazíte jej preklad a röntgen.
story.question: Otázka {{number}} z {{total}}
story.translate: Zobraziť preklad
story.reread: Prečítať príbeh znova

speak.title: Povedzte to nahlas
speak.record: Nahrať
speak.stop: Zastaviť
speak.play: Prehrať
speak.recording: Nahráva sa… najviac 15 sekúnd
speak.private: Nahrávka zostáva v tomto zariadení a po odchode z aplikácie sa vymaže.
speak.reason: Vďaka mikrofónu si môžete vetu nahrať a vypočuť. Nahrávky nikdy neopustia vaše zariadenie.
speak.denied: Mikrofón je vypnutý
speak.open-settings: Otvoriť nastavenia
speak.browser-steps: V nastaveniach prehliadača povoľte tejto stránke mikrofón a skúste to znova.
speak.failed: Nahrávanie sa nepodarilo. Skúste to znova.
speak.no-voice: Toto zariadenie nemá hlas pre tento jazyk. Môžete ho pridať v nastaveniach prevodu textu na reč.

review.title: Opakovanie
review.empty: "Všetko je zopakované – ďalšie opakovanie: {{time}}"
review.none-yet: Zatiaľ nie je čo opakovať. Tu sa vrátite k tomu, čo sa naučíte v lekciách.
review.weakest: Precvičiť najslabšie vzory
review.done: Zopakované!
review.remaining: "Ešte zostáva: {{number}}"
review.more: Pokračovať

words.title: Slová
words.search: Hľadať slová
words.empty: Tu budú pribúdať slová, ktoré sa naučíte.
words.first-unit: Začať prvú lekciu
words.strength: Zapamätanie {{box}} z 5
words.due-now: Treba zopakovať
words.due: "Ďalšie opakovanie: {{date}}"

patterns.title: Vzory
patterns.search: Hľadať vzory
patterns.practice: Precvičiť
patterns.mastered: Zvládnutý
patterns.growing: Rozpracovaný
patterns.new: Nezačatý

progress.title: Pokrok
progress.power-how: Vzor je zvládnutý, keď si v priebehu niekoľkých dní spomeniete na všetkých päť jeho viet. Vyššie úrovne pridávajú viac sily.
progress.mastered: Zvládnuté vzory
progress.units: Dokončené lekcie
progress.of: "{{done}} z {{total}}"
progress.days: Posledných 30 dní
progress.streak_one: "{{count}} deň za sebou"
progress.streak_few: "{{count}} dni za sebou"
progress.streak_many: "{{count}} dňa za sebou"
progress.streak_other: "{{count}} dní za sebou"
progress.studied: "Dni s precvičovaním: {{number}}"

paywall.title: Odomknite si celý kurz
paywall.levels: Všetky lekcie od A1 po C2
paywall.routes: Všetky jazyky v ľubovoľnom smere
paywall.offline: Offline, bez reklám a bez účtu
paywall.plan: Premium na rok
paywall.price: "{{price}} ročne"
paywall.trial_one: "{{count}} deň zadarmo, potom {{price}} ročne."
paywall.trial_few: "{{count}} dni zadarmo, potom {{price}} ročne."
paywall.trial_many: "{{count}} dňa zadarmo, potom {{price}} ročne."
paywall.trial_other: "{{count}} dní zadarmo, potom {{price}} ročne."
paywall.renewal: Predplatné sa obnovuje každý rok, kým ho nezrušíte. Ak nechcete platiť, zrušte ho vo svojom účte v obchode najneskôr 24 hodín pred koncom ročného alebo skúšobného obdobia.
paywall.unavailable: Cena nie je dostupná
paywall.buy: Kúpiť
paywall.restore: Obnoviť nákup
paywall.manage: Spravovať predplatné
paywall.nothing: Nenašlo sa aktívne predplatné
paywall.pending: Váš nákup čaká na schválenie. Premium sa odomkne, len čo obchod nákup potvrdí.
paywall.failed: Obchod nedokázal požiadavku dokončiť.
paywall.active: Premium je aktívne
paywall.privacy: Ochrana súkromia
paywall.terms: Podmienky používania

settings.title: Nastavenia
settings.routes: Vaše jazyky
settings.routes-note: Pokrok sa ukladá pre každú dvojicu jazykov osobitne.
settings.add-route: Pridať jazyky
settings.level: Začiatočná úroveň
settings.theme: Vzhľad
settings.theme.light: Svetlý
settings.theme.dark: Tmavý
settings.theme.colourful: Farebný
settings.learning: Učenie
settings.speaking: Cvičenia na hovorenie
settings.readings: Výslovnosť nad slovami
settings.typing: Písať dobre známe vety pri opakovaní
settings.listening: Cvičenia na počúvanie pri opakovaní
settings.tile-speech: Prečítať kartičku po ťuknutí
settings.rate: Rýchlosť reči
settings.slower: Pomalšie
settings.faster: Rýchlejšie
settings.data: Vaše údaje
settings.reset: Vymazať pokrok
settings.reset-ask: Vymazať pokrok pre tieto jazyky?
settings.reset-note: Vymažú sa ich lekcie, opakovania aj slová. Tento krok sa nedá vrátiť späť.

objections.title: Odpovede, ktoré považujete za správne
objections.note: Zostanú v tomto zariadení, pokiaľ ich neexportujete.
objections.export: Exportovať zoznam
objections.clear: Vymazať zoznam

backup.export: Exportovať zálohu
backup.import: Importovať zálohu
backup.anki: Exportovať vety do Anki
backup.ask: Nahradiť váš pokrok touto zálohou?
backup.made: Uložené {{date}}
backup.summary: "Dokončené lekcie: {{units}} · Položky na opakovanie: {{items}}"
backup.warning: Celý pokrok v tomto zariadení sa nahradí. Záloha nezahŕňa Premium.
backup.confirm: Nahradiť
backup.done: Záloha bola importovaná.
backup.cut-off: Táto záloha je neúplná alebo poškodená. Nič sa nezmenilo.
backup.foreign: Tento súbor nie je zálohou z tejto aplikácie. Nič sa nezmenilo.
backup.newer: Táto záloha je z novšej verzie. Najprv aplikáciu aktualizujte. Nič sa nezmenilo.
backup.too-large: Tento súbor má viac ako 20 MB, takže to nemôže byť záloha. Nič sa nezmenilo.
backup.failed: Súbor sa nepodarilo otvoriť alebo uložiť.

about.title: O aplikácii
about.version: Verzia {{version}}
about.privacy: Súkromie
about.privacy-text: Aplikácia nemá účty, reklamy ani analytiku. Váš pokrok a nahrávky zostávajú v tomto zariadení a nezálohujú sa do cloudu. Ak chcete pokrok preniesť, exportujte si zálohu v Nastaveniach.
about.course: Ako kurz vznikol
about.course-text: Kurz napísali a skontrolovali jazykové modely umelej inteligencie. Nekontroloval ho rodený hovoriaci, preto môže obsahovať chyby.
about.checked: Ako dôkladne sú jazyky skontrolované
about.reviews: "Nezávislé kontroly modelom: {{number}}"
about.blind-solve: Iný model vyriešil vzorku cvičení bez toho, aby videl odpovede.
about.spelled: Pravopis bol skontrolovaný podľa slovníka.
about.not-spelled: Na kontrolu pravopisu nebol k dispozícii spoľahlivý slovník.
about.least-checked: "Najmenej skontrolované jazyky: {{languages}}"
about.licences: Licencie
about.licences-text: Texty kurzu vznikli pre túto aplikáciu. Aplikácia využíva tieto diela s otvoreným zdrojovým kódom.

storage.save-failed: Pokrok sa nepodarilo uložiť. Uvoľnite miesto a skúste to znova.
storage.blocked: Tento prehliadač blokuje úložisko, takže po jeho zatvorení o svoj pokrok prídete.
storage.damaged: Časť uloženého pokroku je poškodená
storage.damaged-text: Môžete pokračovať so všetkým, čo sa ešte dá načítať, alebo začať odznova. Nič sa nevymazalo.
storage.keep: Ponechať, čo sa dá načítať
storage.reset-keep-route: Vymazať, ale ponechať jazyky
storage.reset-all: Vymazať všetko
storage.newer: Váš pokrok uložila novšia verzia aplikácie. Ak chcete pokračovať, aplikáciu aktualizujte. Nič sa nezmenilo.

error.title: Niečo sa pokazilo
error.text: Váš uložený pokrok je v bezpečí.
error.not-found: Táto stránka neexistuje.
error.pack: Tento jazyk sa nepodarilo načítať.
