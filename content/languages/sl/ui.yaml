action.continue: Nadaljuj
action.back: Nazaj
action.close: Zapri
action.cancel: Prekliči
action.retry: Poskusi znova
action.skip: Preskoči
action.start: Začni
action.listen: Poslušaj
action.listen-slowly: Poslušaj počasi
action.clear-search: Počisti iskanje
action.home: Nazaj na pot
state.loading: Nalaganje …
state.no-results: Ni zadetkov. Poskusite z drugačnim zapisom.

role.subject: Osebek
role.verb: Glagol
role.object: Predmet
role.complement: Povedkovo določilo
role.time: Čas
role.place: Kraj
role.receiver: Prejemnik
role.topic: Tema
role.experiencer: Nosilec stanja
role.manner: Kako ali zakaj
role.link: Veznik
role.other: Drugo

context.by: "govori: {{who}}"
context.to: "→ {{who}}"
context.about: "tema: {{who}}"
context.female: "{{name}} (ž)"
context.male: "{{name}} (m)"
context.a-man: moški
context.a-woman: ženska
context.men: več moških
context.women: več žensk
context.a-group: skupina
context.familiar: neformalno
context.polite: vljudno
context.inclusive: »mi« vključuje ogovorjenega
context.exclusive: »mi« brez ogovorjenega

gloss.here: "{{literal}}, tukaj: {{sense}}"
why.now.first: Tukaj je ta del na začetku.
why.now.last: Tukaj je ta del na koncu.
why.now.after: Tukaj ta del stoji za {{phrase}}.
why.usual.first: Pogosteje je na začetku.
why.usual.last: Pogosteje je na koncu.
why.usual.after: Pogosteje stoji za {{phrase}}.

route.title: Iz besed sestavite povedi
route.source: Moj jezik
route.target: Jezik, ki se ga učim
route.search: Iskanje jezikov
route.same: Za nadaljevanje izberite dva različna jezika.

level.title: Kje želite začeti?
level.skipping: Nižje ravni bodo označene kot preskočene. Še vedno jih lahko rešujete.
level.start: Začni na ravni {{level}}
level.A1.name: Začetna raven
level.A1.can: Znam povedati preproste stvari o sebi in vsakdanjem življenju.
level.A2.name: Osnovna raven
level.A2.can: Znam govoriti o preteklosti, načrtovati in navajati razloge.
level.B1.name: Srednja raven
level.B1.can: Znam povezovati misli, postavljati pogoje in povzemati, kaj pravijo drugi.
level.B2.name: Višja srednja raven
level.B2.can: Znam govoriti o namišljenem, izraziti obžalovanje in utemeljevati.
level.C1.name: Visoka raven
level.C1.can: Znam poudariti bistvo, izraziti pridržek in se pogajati.
level.C2.name: Raven mojstrstva
level.C2.can: Obvladam ironijo, taktnost ter uradni in književni slog.

placement.offer: Ne veste? Poskusite s petimi povedmi
placement.pass: Ne vem
placement.result: Predlagamo začetek na ravni {{level}}
placement.score: "Pravilni odgovori: {{right}} od {{total}}"
placement.other: Izberi drugo raven

path.power: Moč sestavljanja povedi
path.due: za ponovitev
path.growing: "Vzorci v utrjevanju: {{number}}"
path.level-share: "Usvojeni vzorci {{level}}: {{done}} od {{total}}"
path.resume: Nadaljuj · korak {{step}} od {{total}}
path.free-units: Prve tri enote ravni A1 so brezplačne.
path.show-free: Pokaži jih
path.change-route: Spremeni jezika

status.locked: Zaklenjeno
status.premium: Premium
status.available: Na voljo
status.in-progress: V teku
status.completed: Končano
status.skipped: Preskočeno

unit.locked: Enota se odpre, ko končate prejšnjo.
unit.leave: Shrani in zapri
unit.progress: Napredek
unit.review: Ponovitev enote
unit.complete: Enota je končana!
unit.level-complete: Raven {{level}} je končana!
unit.accuracy: Natančnost
unit.sentences: Povedi
unit.words: Besede
unit.learned: Kaj ste vadili
unit.almost: Še malo
unit.almost-why: Za dokončanje enote potrebujete {{needed}}. Še ena ponovitev bo znanje utrdila.
unit.review-again: Ponovi še enkrat

match.title: Povežite besede
match.right: Povezano.
match.wrong: Ti dve ne spadata skupaj.

pattern.title: Nov vzorec
pattern.shape: Zgradba
pattern.example: Primer

build.title: Sestavite poved
build.answer: Vaš odgovor
build.bank: Ploščice
build.check: Preveri
build.hint: Namig
build.hint-step: Namig {{step}} od 3
build.hint-role: "Sledi: {{role}}"
build.hint-placed: Naslednja ploščica je {{word}}.
build.hint-done: Nič ne manjka. Preverite odgovor.
build.hint-extra: Poved se konča pred besedo {{word}}.
build.right: Pravilno!
build.wrong: Ne čisto
build.wrong-at: Poglejte {{position}}. mesto.
build.missing: Nekaj še manjka.
build.tries: "Preostali poskusi: {{number}}"
build.solution: Tukaj je rešitev
build.placed: "Dodano: {{word}}."
build.removed: "Odstranjeno: {{word}}."
build.insert: Vstavi pred {{word}}
build.tip: Pridržite ploščico, da vidite njen pomen. Tapnite med dve ploščici, da tja vstavite novo.
build.object: Moj odgovor je bil pravilen
build.objected: Zabeleženo. Odgovor ne bo štel kot napaka, najdete pa ga v nastavitvah.

type.title: Vtipkajte poved
type.by-reading: Tipkate lahko tudi v latinici.
type.show-tiles: Pokaži ploščice
type.accents: "Pazite na zapis: {{word}}"
type.other-form: "{{typed}} je druga oblika. Poglejte znamenja na črkah."
type.other-word: V tej povedi je namesto {{typed}} druga beseda, zato odgovor ni bil ocenjen. Poskusite znova ali prikažite ploščice.

listen.title: Sestavite, kar slišite
listen.cannot: Zdaj ne morem poslušati

find.title: "Tapnite ta del: {{role}}"

xray.button: Rentgen
xray.title: Rentgen povedi
xray.meaning: Pomen
xray.why: Zakaj tukaj
xray.unsaid: Dobro je vedeti
xray.also: Pravilno je tudi
xray.more: Pokaži več
xray.clause.main: Glavni stavek
xray.clause.adverbial: Odvisni stavek
xray.clause.relative: Oziralni stavek

word.form: Slovarska oblika
word.sentences: Povedi s to besedo

correct.title: Tapnite napako
correct.choose: Izberite, kaj spada tja
correct.not-here: Ta del je pravilen. Poglejte še enkrat.

story.title: Zgodba
story.tip: Tapnite poved za prevod in rentgen.
story.question: Vprašanje {{number}} od {{total}}
story.translate: Pokaži prevod
story.reread: Znova preberi zgodbo

speak.title: Povejte na glas
speak.record: Posnemi
speak.stop: Ustavi
speak.play: Predvajaj
speak.recording: Snemanje … največ 15 sekund
speak.private: Posnetek ostane v tej napravi in se izbriše, ko zapustite aplikacijo.
speak.reason: Z mikrofonom lahko posnamete poved in se poslušate. Posnetki nikoli ne zapustijo vaše naprave.
speak.denied: Mikrofon je izklopljen
speak.open-settings: Odpri nastavitve
speak.browser-steps: V nastavitvah brskalnika dovolite mikrofon za to spletno mesto in poskusite znova.
speak.failed: Snemanje ni uspelo. Poskusite znova.
speak.no-voice: Naprava nima glasu za ta jezik. Dodate ga lahko v nastavitvah pretvorbe besedila v govor.

review.title: Ponovitev
review.empty: "Vse je ponovljeno. Naslednja ponovitev: {{time}}"
review.none-yet: Za ponovitev še ni ničesar. Tukaj se pojavi, kar se naučite v enotah.
review.weakest: Vadi najšibkejše vzorce
review.done: Ponovitev je končana!
review.remaining: "Še za ponovitev: {{number}}"
review.more: Nadaljuj

words.title: Besede
words.search: Iskanje besed
words.empty: Tukaj se bodo zbirale besede, ki se jih naučite.
words.first-unit: Začni prvo enoto
words.strength: Utrjenost {{box}} od 5
words.due-now: Čas za ponovitev
words.due: "Naslednja ponovitev: {{date}}"

patterns.title: Vzorci
patterns.search: Iskanje vzorcev
patterns.practice: Vadi ta vzorec
patterns.mastered: Usvojeno
patterns.growing: V utrjevanju
patterns.new: Ni začeto

progress.title: Napredek
progress.power-how: Vzorec usvojite, ko se v več dneh spomnite vseh petih njegovih povedi. Višje ravni prinesejo več moči.
progress.mastered: Usvojeni vzorci
progress.units: Končane enote
progress.of: "{{done}} od {{total}}"
progress.days: Zadnjih 30 dni
progress.streak_one: "{{count}} dan zapored"
progress.streak_two: "{{count}} dneva zapored"
progress.streak_few: "{{count}} dni zapored"
progress.streak_other: "{{count}} dni zapored"
progress.studied: "Dnevi z vajo: {{number}}"

paywall.title: Odklenite celoten tečaj
paywall.levels: Vse enote, od A1 do C2
paywall.routes: Vsi jeziki, v vseh smereh
paywall.offline: Brez povezave, oglasov in računa
paywall.plan: Premium, letno
paywall.price: "{{price}} na leto"
paywall.trial_one: "{{count}} dan brezplačno, nato {{price}} na leto."
paywall.trial_two: "{{count}} dneva brezplačno, nato {{price}} na leto."
paywall.trial_few: "{{count}} dni brezplačno, nato {{price}} na leto."
paywall.trial_other: "{{count}} dni brezplačno, nato {{price}} na leto."
paywall.renewal: Naročnina se vsako leto podaljša, dokler je ne prekličete. Če se želite izogniti plačilu, jo v svojem računu v trgovini prekličite vsaj 24 ur pred iztekom leta ali preizkusnega obdobja.
paywall.unavailable: Cena ni na voljo
paywall.buy: Kupi
paywall.restore: Obnovi nakup
paywall.manage: Upravljaj naročnino
paywall.nothing: Ni aktivne naročnine
paywall.pending: Nakup čaka na odobritev. Premium se odklene takoj, ko trgovina potrdi nakup.
paywall.failed: Trgovina tega ni mogla dokončati.
paywall.active: Premium je aktiven
paywall.privacy: Pravilnik o zasebnosti
paywall.terms: Pogoji uporabe

settings.title: Nastavitve
settings.routes: Vaši jeziki
settings.routes-note: Napredek se vodi za vsak jezikovni par posebej.
settings.add-route: Dodaj jezika
settings.level: Izhodiščna raven
settings.theme: Tema
settings.theme.light: Svetla
settings.theme.dark: Temna
settings.theme.colourful: Pisana
settings.learning: Učenje
settings.speaking: Govorne vaje
settings.readings: Izgovorjava nad besedami
settings.typing: Tipkanje dobro znanih povedi pri ponovitvi
settings.listening: Slušne vaje pri ponovitvi
settings.tile-speech: Izgovori ploščico ob dotiku
settings.rate: Hitrost govora
settings.slower: Počasneje
settings.faster: Hitreje
settings.data: Vaši podatki
settings.reset: Ponastavi napredek
settings.reset-ask: Želite ponastaviti napredek za ta dva jezika?
settings.reset-note: Njune enote, ponovitve in besede bodo izbrisane. Tega ni mogoče razveljaviti.

objections.title: Odgovori, ki se vam zdijo pravilni
objections.note: Ostanejo v tej napravi, razen če jih izvozite.
objections.export: Izvozi seznam
objections.clear: Počisti seznam

backup.export: Izvozi varnostno kopijo
backup.import: Uvozi varnostno kopijo
backup.anki: Izvozi povedi za Anki
backup.ask: Želite svoj napredek zamenjati s to varnostno kopijo?
backup.made: "Shranjeno: {{date}}"
backup.summary: "Končane enote: {{units}} · Naloge za ponavljanje: {{items}}"
backup.warning: Ves napredek v tej napravi bo zamenjan. Varnostna kopija ne vključuje naročnine Premium.
backup.confirm: Zamenjaj
backup.done: Varnostna kopija je uvožena.
backup.cut-off: Varnostna kopija je nepopolna ali poškodovana. Nič ni bilo spremenjeno.
backup.foreign: Datoteka ni varnostna kopija te aplikacije. Nič ni bilo spremenjeno.
backup.newer: Varnostna kopija je iz novejše različice. Najprej posodobite aplikacijo. Nič ni bilo spremenjeno.
backup.too-large: Datoteka je večja od 20 MB, zato ne more biti varnostna kopija. Nič ni bilo spremenjeno.
backup.failed: Datoteke ni bilo mogoče odpreti ali shraniti.

about.title: O aplikaciji
about.version: Različica {{version}}
about.privacy: Zasebnost
about.privacy-text: Ni računa, oglasov ali analitike. Napredek in posnetki ostanejo v tej napravi in se ne kopirajo v oblak. Za prenos napredka v nastavitvah izvozite varnostno kopijo.
about.course: Kako je nastal tečaj
about.course-text: Tečaj so napisali in pregledali jezikovni modeli umetne inteligence. Pregledal ga ni noben rojeni govorec, zato lahko vsebuje napake.
about.checked: Kako temeljito je preverjen posamezni jezik
about.reviews: "Neodvisni pregledi z modelom: {{number}}"
about.blind-solve: Drug model je rešil vzorec vaj, ne da bi videl odgovore.
about.spelled: Črkovanje je bilo preverjeno s slovarjem.
about.not-spelled: Za preverjanje črkovanja ni bilo zanesljivega slovarja.
about.least-checked: "Najmanj preverjeni jeziki: {{languages}}"
about.licences: Licence
about.licences-text: Besedilo tečaja je nastalo za to aplikacijo. Aplikacija uporablja naslednja odprtokodna dela.

storage.save-failed: Napredka ni bilo mogoče shraniti. Sprostite nekaj prostora in poskusite znova.
storage.blocked: Brskalnik blokira shranjevanje, zato bo napredek izgubljen, ko ga zaprete.
storage.damaged: Del shranjenega napredka je poškodovan
storage.damaged-text: Nadaljujete lahko z vsem, kar je še berljivo, ali začnete znova. Nič ni bilo izbrisano.
storage.keep: Obdrži, kar je berljivo
storage.reset-keep-route: Ponastavi, a obdrži jezike
storage.reset-all: Ponastavi vse
storage.newer: Napredek je shranila novejša različica aplikacije. Za nadaljevanje posodobite aplikacijo. Nič ni bilo spremenjeno.

error.title: Nekaj je šlo narobe
error.text: Vaš shranjeni napredek je na varnem.
error.not-found: Ta stran ne obstaja.
error.pack: Tega jezika ni bilo mogoče naložiti.
