action.continue: Nastavi
action.back: Natrag
action.close: Zatvori
action.cancel: Odustani
action.retry: Ponovi
action.skip: Preskoči
action.start: Počni
action.listen: Poslušaj
action.listen-slowly: Poslušaj sporije
action.clear-search: Očisti pretragu
action.home: Natrag na lekcije
state.loading: Učitavanje…
state.no-results: Nema rezultata. Pokušajte napisati drukčije.

role.subject: Subjekt
role.verb: Glagol
role.object: Objekt
role.complement: Imenski dio
role.time: Vrijeme
role.place: Mjesto
role.receiver: Primatelj
role.topic: Tema
role.experiencer: Logički subjekt
role.manner: Kako ili zašto
role.link: Veznik
role.other: Ostalo

context.by: "govori: {{who}}"
context.to: "sluša: {{who}}"
context.about: "o kome: {{who}}"
context.female: "{{name}} (ž)"
context.male: "{{name}} (m)"
context.a-man: muškarac
context.a-woman: žena
context.men: više muškaraca
context.women: više žena
context.a-group: skupina
context.familiar: na „ti”
context.polite: na „vi”
context.inclusive: „mi” uključuje sugovornika
context.exclusive: „mi” bez sugovornika

gloss.here: "{{literal}}, ovdje: {{sense}}"
why.now.first: Ovdje je ovaj dio na početku.
why.now.last: Ovdje je ovaj dio na kraju.
why.now.after: Ovdje ovaj dio dolazi iza {{phrase}}.
why.usual.first: Češće je na početku.
why.usual.last: Češće je na kraju.
why.usual.after: Češće dolazi iza {{phrase}}.

route.title: Od riječi do rečenica
route.source: Govorim
route.target: Učim
route.search: Pretraži jezike
route.same: Za nastavak odaberite dva različita jezika.

level.title: Odakle želite početi?
level.skipping: Niže razine označit će se kao preskočene. I dalje ih možete proći.
level.start: Počni od {{level}}
level.A1.name: Početna razina
level.A1.can: Mogu reći jednostavne stvari o sebi i svakodnevnom životu.
level.A2.name: Osnovna razina
level.A2.can: Mogu govoriti o prošlosti, planirati i navoditi razloge.
level.B1.name: Srednja razina
level.B1.can: Mogu povezivati misli, postavljati uvjete i prenositi tuđe riječi.
level.B2.name: Viša srednja razina
level.B2.can: Mogu iznositi pretpostavke, izraziti žaljenje i obrazložiti stav.
level.C1.name: Napredna razina
level.C1.can: Mogu istaknuti bitno, ublažiti tvrdnju i pregovarati.
level.C2.name: Vrhunska razina
level.C2.can: Vladam ironijom, taktom te službenim i književnim stilom.

placement.offer: Niste sigurni? Složite pet rečenica
placement.pass: Ne znam
placement.result: Predlažemo da počnete od razine {{level}}
placement.score: "Točnih odgovora: {{right}} od {{total}}"
placement.other: Odaberi drugu razinu

path.power: Moć slaganja rečenica
path.due: za ponavljanje
path.growing: "Obrasci koje učite: {{number}}"
path.level-share: "Usvojeni obrasci razine {{level}}: {{done}} od {{total}}"
path.resume: Nastavi · korak {{step}} od {{total}}
path.free-units: Prve tri lekcije razine A1 besplatne su.
path.show-free: Prikaži ih
path.change-route: Promijeni jezike

status.locked: Zaključano
status.premium: Premium
status.available: Dostupno
status.in-progress: U tijeku
status.completed: Završeno
status.skipped: Preskočeno

unit.locked: Završite prethodnu lekciju da biste otvorili ovu.
unit.leave: Spremi i izađi
unit.progress: Napredak
unit.review: Ponavljanje lekcije
unit.complete: Lekcija je završena!
unit.level-complete: Razina {{level}} je završena!
unit.accuracy: Točnost
unit.sentences: Rečenice
unit.words: Riječi
unit.learned: Što ste vježbali
unit.almost: Još malo
unit.almost-why: Za završetak lekcije treba vam {{needed}}. Još jedno ponavljanje učvrstit će gradivo.
unit.review-again: Ponovi još jednom

match.title: Spojite riječi
match.right: Spojeno.
match.wrong: To nije par.

pattern.title: Novi obrazac
pattern.shape: Kako se slaže
pattern.example: Primjer

build.title: Složite rečenicu
build.answer: Vaš odgovor
build.bank: Pločice
build.check: Provjeri
build.hint: Pomoć
build.hint-step: Pomoć {{step}} od 3
build.hint-role: "Slijedi: {{role}}"
build.hint-placed: Sljedeća je pločica {{word}}.
build.hint-done: Ništa ne nedostaje. Provjerite odgovor.
build.hint-extra: Rečenica završava prije pločice {{word}}.
build.right: Točno!
build.wrong: Nije sasvim točno
build.wrong-at: Pogledajte {{position}}. mjesto.
build.missing: Još nešto nedostaje.
build.tries: "Preostalo pokušaja: {{number}}"
build.solution: Evo rješenja
build.placed: "Postavljeno: {{word}}."
build.removed: "Uklonjeno: {{word}}."
build.insert: Umetni ispred {{word}}
build.tip: Zadržite prst na pločici da vidite značenje. Dodirnite između dviju pločica da ondje umetnete novu.
build.object: Moj je odgovor točan
build.objected: Zabilježeno. Ovaj se odgovor neće računati kao pogreška, a naći ćete ga u Postavkama.

type.title: Upišite rečenicu
type.by-reading: Možete je upisati i latinicom.
type.show-tiles: Prikaži pločice
type.accents: "Pazite na pravopis: {{word}}"
type.other-form: "{{typed}} je drugi oblik. Pogledajte znakove na slovima."
type.other-word: U ovoj rečenici umjesto {{typed}} stoji druga riječ pa odgovor nije ocijenjen. Pokušajte ponovno ili prikažite pločice.

listen.title: Složite što čujete
listen.cannot: Sad ne mogu slušati

find.title: "Dodirnite ovaj dio: {{role}}"

xray.button: Rendgen
xray.title: Rendgen rečenice
xray.meaning: Značenje
xray.why: Zašto ovdje
xray.unsaid: Dobro je znati
xray.also: Također točno
xray.more: Prikaži više
xray.clause.main: Glavna rečenica
xray.clause.adverbial: Zavisna rečenica
xray.clause.relative: Odnosna rečenica

word.form: Rječnički oblik
word.sentences: Rečenice s ovom riječju

correct.title: Dodirnite pogrešku
correct.choose: Odaberite što tu treba stajati
correct.not-here: Taj je dio u redu. Pogledajte ponovno.

story.title: Priča
story.tip: Dodirnite rečenicu za prijevod i rendgen.
story.question: Pitanje {{number}} od {{total}}
story.translate: Prikaži prijevod
story.reread: Ponovno pročitaj priču

speak.title: Izgovorite naglas
speak.record: Snimi
speak.stop: Zaustavi
speak.play: Poslušaj
speak.recording: Snimanje… najviše 15 sekundi
speak.private: Snimka ostaje na ovom uređaju i briše se kad izađete iz aplikacije.
speak.reason: Mikrofonom možete snimiti rečenicu i poslušati se. Snimke nikad ne napuštaju vaš uređaj.
speak.denied: Mikrofon je isključen
speak.open-settings: Otvori postavke
speak.browser-steps: U postavkama preglednika dopustite ovoj stranici pristup mikrofonu pa pokušajte ponovno.
speak.failed: Snimanje nije uspjelo. Pokušajte ponovno.
speak.no-voice: Na ovom uređaju nema glasa za ovaj jezik. Možete ga dodati u postavkama pretvaranja teksta u govor.

review.title: Ponavljanje
review.empty: "Zasad je sve ponovljeno. Sljedeće ponavljanje: {{time}}"
review.none-yet: Još nemate što ponavljati. Ovamo se vraća ono što naučite u lekcijama.
review.weakest: Vježbaj najslabije obrasce
review.done: Ponavljanje je gotovo!
review.remaining: "Preostalo: {{number}}"
review.more: Nastavi

words.title: Riječi
words.search: Pretraži riječi
words.empty: Ovdje će se skupljati riječi koje naučite.
words.first-unit: Počni prvu lekciju
words.strength: Usvojenost {{box}} od 5
words.due-now: Za ponavljanje
words.due: "Sljedeće ponavljanje: {{date}}"

patterns.title: Obrasci
patterns.search: Pretraži obrasce
patterns.practice: Vježbaj
patterns.mastered: Usvojeno
patterns.growing: U tijeku
patterns.new: Nije započeto

progress.title: Napredak
progress.power-how: Obrazac je usvojen kad se tijekom nekoliko dana prisjetite svih pet njegovih rečenica. Više razine donose veću moć.
progress.mastered: Usvojeni obrasci
progress.units: Završene lekcije
progress.of: "{{done}} od {{total}}"
progress.days: Posljednjih 30 dana
progress.streak_one: "{{count}} dan zaredom"
progress.streak_few: "{{count}} dana zaredom"
progress.streak_other: "{{count}} dana zaredom"
progress.studied: "Dana vježbanja: {{number}}"

paywall.title: Otključajte cijeli tečaj
paywall.levels: Sve lekcije, od A1 do C2
paywall.routes: Svi jezici, u svim smjerovima
paywall.offline: Bez interneta, oglasa i korisničkog računa
paywall.plan: Premium, godišnje
paywall.price: "{{price}} godišnje"
paywall.trial_one: "{{count}} dan besplatno, zatim {{price}} godišnje."
paywall.trial_few: "{{count}} dana besplatno, zatim {{price}} godišnje."
paywall.trial_other: "{{count}} dana besplatno, zatim {{price}} godišnje."
paywall.renewal: Pretplata se obnavlja svake godine dok je ne otkažete. Da biste izbjegli naplatu, otkažite je na svojem računu u trgovini najmanje 24 sata prije isteka godine ili probnog razdoblja.
paywall.unavailable: Cijena nije dostupna
paywall.buy: Kupi
paywall.restore: Vrati kupnju
paywall.manage: Upravljaj pretplatom
paywall.nothing: Nije pronađena aktivna pretplata
paywall.pending: Kupnja čeka odobrenje. Premium će se otključati čim je trgovina potvrdi.
paywall.failed: Trgovina to nije uspjela dovršiti.
paywall.active: Premium je aktivan
paywall.privacy: Pravila privatnosti
paywall.terms: Uvjeti korištenja

settings.title: Postavke
settings.routes: Vaši jezici
settings.routes-note: Napredak se vodi zasebno za svaki par jezika.
settings.add-route: Dodaj jezike
settings.level: Polazna razina
settings.theme: Tema
settings.theme.light: Svijetla
settings.theme.dark: Tamna
settings.theme.colourful: Šarena
settings.learning: Učenje
settings.speaking: Govorne vježbe
settings.readings: Izgovor iznad riječi
settings.typing: Upisivanje poznatih rečenica u Ponavljanju
settings.listening: Vježbe slušanja u Ponavljanju
settings.tile-speech: Izgovori pločicu na dodir
settings.rate: Brzina govora
settings.slower: Sporije
settings.faster: Brže
settings.data: Vaši podaci
settings.reset: Poništi napredak
settings.reset-ask: Poništiti napredak za ove jezike?
settings.reset-note: Izbrisat će se njihove lekcije, ponavljanja i riječi. To se ne može vratiti.

objections.title: Odgovori koje smatrate točnima
objections.note: Ostaju na ovom uređaju, osim ako ih izvezete.
objections.export: Izvezi popis
objections.clear: Očisti popis

backup.export: Izvezi sigurnosnu kopiju
backup.import: Uvezi sigurnosnu kopiju
backup.anki: Izvezi rečenice za Anki
backup.ask: Zamijeniti napredak ovom sigurnosnom kopijom?
backup.made: Spremljeno {{date}}
backup.summary: "Završene lekcije: {{units}} · Stavke za ponavljanje: {{items}}"
backup.warning: Zamijenit će se sav napredak na ovom uređaju. Sigurnosna kopija ne uključuje Premium.
backup.confirm: Zamijeni
backup.done: Sigurnosna je kopija uvezena.
backup.cut-off: Ova je sigurnosna kopija nepotpuna ili oštećena. Ništa nije promijenjeno.
backup.foreign: Ova datoteka nije sigurnosna kopija iz ove aplikacije. Ništa nije promijenjeno.
backup.newer: Ova je sigurnosna kopija iz novije verzije. Najprije ažurirajte aplikaciju. Ništa nije promijenjeno.
backup.too-large: Datoteka je veća od 20 MB pa ne može biti sigurnosna kopija. Ništa nije promijenjeno.
backup.failed: Datoteku nije moguće otvoriti ili spremiti.

about.title: O aplikaciji
about.version: Verzija {{version}}
about.privacy: Privatnost
about.privacy-text: Nema korisničkog računa, oglasa ni analitike. Vaš napredak i snimke ostaju na ovom uređaju i ne spremaju se u oblak. Za prijenos napretka izvezite sigurnosnu kopiju u Postavkama.
about.course: Kako je tečaj nastao
about.course-text: Tečaj su napisali i pregledali jezični modeli umjetne inteligencije. Nije ga pregledao nijedan izvorni govornik pa može sadržavati pogreške.
about.checked: Koliko je koji jezik provjeren
about.reviews: "Neovisni pregledi modela: {{number}}"
about.blind-solve: Drugi je model riješio uzorak vježbi bez uvida u rješenja.
about.spelled: Pravopis je provjeren prema rječniku.
about.not-spelled: Nije bilo pouzdanog rječnika za provjeru pravopisa.
about.least-checked: "Najmanje su provjereni ovi jezici: {{languages}}"
about.licences: Licencije
about.licences-text: Tekst tečaja pripada aplikaciji. Aplikacija je izrađena s pomoću ovih djela otvorenog koda.

storage.save-failed: Napredak nije spremljen. Oslobodite malo prostora pa pokušajte ponovno.
storage.blocked: Ovaj preglednik blokira pohranu pa će se napredak izgubiti kad ga zatvorite.
storage.damaged: Dio spremljenog napretka je oštećen
storage.damaged-text: Možete nastaviti sa svime što je još čitljivo ili početi ispočetka. Ništa nije izbrisano.
storage.keep: Zadrži što je čitljivo
storage.reset-keep-route: Poništi, ali zadrži jezike
storage.reset-all: Poništi sve
storage.newer: Napredak je spremljen u novijoj verziji aplikacije. Za nastavak ažurirajte aplikaciju. Ništa nije promijenjeno.

error.title: Nešto je pošlo po zlu
error.text: Vaš je spremljeni napredak na sigurnom.
error.not-found: Ova stranica ne postoji.
error.pack: Ovaj jezik nije moguće učitati.
