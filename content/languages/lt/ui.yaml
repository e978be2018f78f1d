action.continue: Tęsti
action.back: Atgal
action.close: Uždaryti
action.cancel: Atšaukti
action.retry: Bandyti vėl
action.skip: Praleisti
action.start: Pradėti
action.listen: Klausytis
action.listen-slowly: Klausytis lėčiau
action.clear-search: Išvalyti paiešką
action.home: Grįžti į kursą
state.loading: Įkeliama…
state.no-results: Nieko nerasta. Pabandykite parašyti kitaip.

role.subject: Veiksnys
role.verb: Tarinys
role.object: Papildinys
role.complement: Vardinė dalis
role.time: Laikas
role.place: Vieta
role.receiver: Gavėjas
role.topic: Tema
role.experiencer: Patyrėjas
role.manner: Kaip ar kodėl
role.link: Jungiamasis žodis
role.other: Kita

context.by: "kalba {{who}}"
context.to: klauso {{who}}
context.about: "apie ką: {{who}}"
context.female: "{{name}} (mot.)"
context.male: "{{name}} (vyr.)"
context.a-man: vyras
context.a-woman: moteris
context.men: vyrai
context.women: moterys
context.a-group: grupė
context.familiar: draugiškai
context.polite: mandagiai
context.inclusive: „mes“ su pašnekovu
context.exclusive: „mes“ be pašnekovo

gloss.here: "{{literal}}, čia: {{sense}}"
why.now.first: Čia ši dalis eina pirma.
why.now.last: Čia ši dalis eina paskutinė.
why.now.after: Čia ši dalis eina po {{phrase}}.
why.usual.first: Dažniau ji eina pirma.
why.usual.last: Dažniau ji eina paskutinė.
why.usual.after: Dažniau ji eina po {{phrase}}.

route.title: Paverskite žodžius sakiniais
route.source: Mano kalba
route.target: Noriu išmokti
route.search: Ieškoti kalbos
route.same: Norėdami tęsti, pasirinkite dvi skirtingas kalbas.

level.title: Nuo ko norite pradėti?
level.skipping: Ankstesni lygiai bus pažymėti kaip praleisti. Juos vis tiek galėsite atlikti.
level.start: Pradėti nuo {{level}}
level.A1.name: Pradedančiųjų
level.A1.can: Galiu paprastai papasakoti apie save ir kasdienybę.
level.A2.name: Pagrindų
level.A2.can: Galiu kalbėti apie praeitį, planuoti ir nurodyti priežastis.
level.B1.name: Vidutinis
level.B1.can: Galiu sieti mintis, kelti sąlygas ir perteikti kitų žodžius.
level.B2.name: Aukštesnysis
level.B2.can: Galiu svajoti, apgailestauti ir argumentuoti.
level.C1.name: Pažengusiųjų
level.C1.can: Galiu pabrėžti mintį, patikslinti teiginį ir derėtis.
level.C2.name: Meistriškumo
level.C2.can: Galiu kalbėti ironiškai, taktiškai, oficialiu ar literatūriniu stiliumi.

placement.offer: Abejojate? Išbandykite penkis sakinius
placement.pass: Nežinau
placement.result: Siūlome pradėti nuo {{level}}
placement.score: "Teisingi atsakymai: {{right}} iš {{total}}"
placement.other: Rinktis kitą lygį

path.power: Sakinių kūrimo galia
path.due: laukia kartojimo
path.growing: "Pradėtos konstrukcijos: {{number}}"
path.level-share: "Išmoktos {{level}} konstrukcijos: {{done}} iš {{total}}"
path.resume: Tęsti · {{step}} žingsnis iš {{total}}
path.free-units: Pirmosios trys A1 pamokos nemokamos.
path.show-free: Rodyti jas
path.change-route: Keisti kalbas

status.locked: Užrakinta
status.premium: Premium
status.available: Galima pradėti
status.in-progress: Pradėta
status.completed: Baigta
status.skipped: Praleista

unit.locked: Ši pamoka atsirakins, kai baigsite ankstesnę.
unit.leave: Išsaugoti ir išeiti
unit.progress: Pažanga
unit.review: Pamokos kartojimas
unit.complete: Pamoka baigta!
unit.level-complete: "{{level}} lygis baigtas!"
unit.accuracy: Tikslumas
unit.sentences: Sakiniai
unit.words: Žodžiai
unit.learned: Ko mokėtės
unit.almost: Trūksta visai nedaug
unit.almost-why: Šiai pamokai baigti reikia surinkti {{needed}}. Pakartoję dar kartą, įsiminsite geriau.
unit.review-again: Pakartoti

match.title: Suporuokite žodžius
match.right: Pora rasta.
match.wrong: Šie žodžiai – ne pora.

pattern.title: Nauja konstrukcija
pattern.shape: Kaip ji sudaroma
pattern.example: Pavyzdys

build.title: Sudėkite sakinį
build.answer: Jūsų atsakymas
build.bank: Kortelės
build.check: Tikrinti
build.hint: Užuomina
build.hint-step: "{{step}} užuomina iš 3"
build.hint-role: "Toliau eina: {{role}}"
build.hint-placed: Kita kortelė – {{word}}.
build.hint-done: Nieko netrūksta. Patikrinkite atsakymą.
build.hint-extra: Sakinys baigiasi prieš {{word}}.
build.right: Teisingai!
build.wrong: Ne visai
build.wrong-at: Pažiūrėkite į {{position}} vietą.
build.missing: Dar kažko trūksta.
build.tries: "Liko bandymų: {{number}}"
build.solution: Štai teisingas atsakymas
build.placed: Padėta kortelė {{word}}.
build.removed: Nuimta kortelė {{word}}.
build.insert: Įterpti prieš {{word}}
build.tip: Palaikykite kortelę ir pamatysite jos reikšmę. Norėdami įterpti kortelę, palieskite tarpą tarp dviejų kitų.
build.object: Atsakiau teisingai
build.objected: Pažymėta. Šis atsakymas nebus laikomas klaida, jį rasite nustatymuose.

type.title: Parašykite sakinį
type.by-reading: Galite rašyti ir lotyniškomis raidėmis.
type.show-tiles: Rodyti korteles
type.accents: "Atkreipkite dėmesį į rašybą: {{word}}"
type.other-form: "{{typed}} – kita forma. Patikrinkite diakritinius ženklus."
type.other-word: Šiame sakinyje vartojamas ne {{typed}}, o kitas žodis, todėl atsakymas neįvertintas. Bandykite dar kartą arba atverkite korteles.

listen.title: Sudėkite tai, ką girdite
listen.cannot: Dabar negaliu klausytis

find.title: "Palieskite šią dalį: {{role}}"

xray.button: Rentgenas
xray.title: Sakinio rentgenas
xray.meaning: Reikšmė
xray.why: Kodėl čia
xray.unsaid: Verta žinoti
xray.also: Taip pat tinka
xray.more: Rodyti daugiau
xray.clause.main: Pagrindinis sakinys
xray.clause.adverbial: Šalutinis sakinys
xray.clause.relative: Pažyminio sakinys

word.form: Žodyno forma
word.sentences: Sakiniai su šiuo žodžiu

correct.title: Palieskite klaidą
correct.choose: Pasirinkite, kas čia tinka
correct.not-here: Ši dalis taisyklinga. Ieškokite toliau.

story.title: Istorija
story.tip: Palieskite sakinį ir pamatysite jo vertimą bei rentgeną.
story.question: "{{number}} klausimas iš {{total}}"
story.translate: Rodyti vertimą
story.reread: Skaityti dar kartą

speak.title: Ištarkite garsiai
speak.record: Įrašyti
speak.stop: Stabdyti
speak.play: Perklausyti
speak.recording: Įrašoma… iki 15 sekundžių
speak.private: Įrašas lieka šiame įrenginyje ir ištrinamas, kai išeinate iš programėlės.
speak.reason: Mikrofono reikia, kad galėtumėte įrašyti sakinį ir savęs pasiklausyti. Įrašai lieka tik jūsų įrenginyje.
speak.denied: Mikrofonas išjungtas
speak.open-settings: Atverti nustatymus
speak.browser-steps: Naršyklės nustatymuose leiskite šiai svetainei naudoti mikrofoną ir bandykite dar kartą.
speak.failed: Įrašyti nepavyko. Bandykite dar kartą.
speak.no-voice: Įrenginyje nėra šios kalbos balso. Jį galite pridėti įrenginio kalbos sintezės nustatymuose.

review.title: Kartojimas
review.empty: "Dabar nėra ko kartoti. Kitas kartojimas: {{time}}"
review.none-yet: Kol kas nėra ko kartoti. Čia atsiras tai, ką išmoksite per pamokas.
review.weakest: Kartoti sunkiausias konstrukcijas
review.done: Kartojimas baigtas!
review.remaining: "Liko pakartoti: {{number}}"
review.more: Kartoti toliau

words.title: Žodžiai
words.search: Ieškoti žodžio
words.empty: Čia kaupsis jūsų išmokti žodžiai.
words.first-unit: Pradėti pirmąją pamoką
words.strength: "Įsiminta: {{box}} iš 5"
words.due-now: Laikas kartoti
words.due: "Kitas kartojimas: {{date}}"

patterns.title: Konstrukcijos
patterns.search: Ieškoti konstrukcijos
patterns.practice: Treniruotis
patterns.mastered: Išmokta
patterns.growing: Pradėta
patterns.new: Nepradėta

progress.title: Pažanga
progress.power-how: Konstrukcija laikoma išmokta, kai per kelias dienas prisimenate visus penkis jos sakinius. Aukštesni lygiai suteikia daugiau galios.
progress.mastered: Išmoktos konstrukcijos
progress.units: Baigtos pamokos
progress.of: "{{done}} iš {{total}}"
progress.days: Pastarosios 30 dienų
progress.streak_one: "{{count}} diena iš eilės"
progress.streak_few: "{{count}} dienos iš eilės"
progress.streak_many: "{{count}} dienos iš eilės"
progress.streak_other: "{{count}} dienų iš eilės"
progress.studied: "Mokymosi dienos: {{number}}"

paywall.title: Atrakinkite visą kursą
paywall.levels: Visos pamokos nuo A1 iki C2
paywall.routes: Visos kalbos bet kuria kryptimi
paywall.offline: Be interneto, be reklamų ir be paskyros
paywall.plan: „Premium“ metams
paywall.price: "{{price}} per metus"
paywall.trial_one: "{{count}} diena nemokamai, paskui {{price}} per metus."
paywall.trial_few: "{{count}} dienos nemokamai, paskui {{price}} per metus."
paywall.trial_many: "{{count}} dienos nemokamai, paskui {{price}} per metus."
paywall.trial_other: "{{count}} dienų nemokamai, paskui {{price}} per metus."
paywall.renewal: Prenumerata kasmet pratęsiama, kol jos neatšaukiate. Kad nebūtų nuskaičiuotas mokestis, atšaukite ją parduotuvės paskyroje likus bent 24 valandoms iki metinio ar bandomojo laikotarpio pabaigos.
paywall.unavailable: Nepavyko gauti kainos
paywall.buy: Pirkti
paywall.restore: Atkurti pirkinį
paywall.manage: Tvarkyti prenumeratą
paywall.nothing: Galiojančios prenumeratos nerasta
paywall.pending: Pirkinys laukia patvirtinimo. „Premium“ įsijungs, kai tik parduotuvė jį patvirtins.
paywall.failed: Parduotuvei nepavyko atlikti šio veiksmo.
paywall.active: „Premium“ galioja
paywall.privacy: Privatumo politika
paywall.terms: Naudojimo sąlygos

settings.title: Nustatymai
settings.routes: Jūsų kalbos
settings.routes-note: Kiekvienos kalbų poros pažanga saugoma atskirai.
settings.add-route: Pridėti kalbų
settings.level: Pradinis lygis
settings.theme: Tema
settings.theme.light: Šviesi
settings.theme.dark: Tamsi
settings.theme.colourful: Spalvinga
settings.learning: Mokymasis
settings.speaking: Kalbėjimo užduotys
settings.readings: Tarimas virš žodžių
settings.typing: Kartojant rašyti gerai išmoktus sakinius
settings.listening: Klausymo užduotys kartojant
settings.tile-speech: Įgarsinti paliestą kortelę
settings.rate: Kalbėjimo greitis
settings.slower: Lėčiau
settings.faster: Greičiau
settings.data: Jūsų duomenys
settings.reset: Ištrinti pažangą
settings.reset-ask: Ištrinti šios kalbų poros pažangą?
settings.reset-note: Bus ištrinti jos pamokų, kartojimo ir žodžių duomenys. Šio veiksmo atšaukti negalėsite.

objections.title: Atsakymai, kuriuos laikote teisingais
objections.note: Jie lieka šiame įrenginyje, nebent juos eksportuosite.
objections.export: Eksportuoti sąrašą
objections.clear: Išvalyti sąrašą

backup.export: Eksportuoti atsarginę kopiją
backup.import: Importuoti atsarginę kopiją
backup.anki: Eksportuoti sakinius į „Anki“
backup.ask: Pakeisti jūsų pažangą šia atsargine kopija?
backup.made: Išsaugota {{date}}
backup.summary: "Baigtos pamokos: {{units}} · Kartojimo užduotys: {{items}}"
backup.warning: Bus pakeista visa šio įrenginio pažanga. „Premium“ į atsarginę kopiją neįeina.
backup.confirm: Pakeisti
backup.done: Atsarginė kopija importuota.
backup.cut-off: Ši atsarginė kopija nebaigta arba sugadinta. Niekas nepakeista.
backup.foreign: Šis failas nėra šios programėlės atsarginė kopija. Niekas nepakeista.
backup.newer: Ši atsarginė kopija sukurta naujesne versija. Pirma atnaujinkite programėlę. Niekas nepakeista.
backup.too-large: Šis failas didesnis nei 20 MB, todėl tai ne atsarginė kopija. Niekas nepakeista.
backup.failed: Nepavyko atverti ar išsaugoti failo.

about.title: Apie programėlę
about.version: Versija {{version}}
about.privacy: Privatumas
about.privacy-text: Čia nėra nei paskyros, nei reklamų, nei analitikos. Jūsų pažanga ir įrašai lieka šiame įrenginyje ir į debesiją nekopijuojami. Norėdami perkelti pažangą, nustatymuose eksportuokite atsarginę kopiją.
about.course: Kaip sukurtas kursas
about.course-text: Kursą parašė ir patikrino dirbtinio intelekto kalbos modeliai. Gimtakalbiai jo netikrino, todėl gali pasitaikyti klaidų.
about.checked: Kaip patikrinta kiekviena kalba
about.reviews: "Nepriklausomos modelių peržiūros: {{number}}"
about.blind-solve: Kitas modelis išsprendė dalį užduočių nematydamas atsakymų.
about.spelled: Rašyba patikrinta pagal žodyną.
about.not-spelled: Rašybai patikrinti nebuvo patikimo žodyno.
about.least-checked: "Mažiausiai patikrintos šios kalbos: {{languages}}"
about.licences: Licencijos
about.licences-text: Kurso tekstai sukurti šiai programėlei. Joje naudojami šie atvirojo kodo kūriniai.

storage.save-failed: Nepavyko išsaugoti pažangos. Atlaisvinkite vietos ir bandykite dar kartą.
storage.blocked: Ši naršyklė neleidžia saugoti duomenų, todėl ją uždarius pažanga dings.
storage.damaged: Dalis išsaugotos pažangos sugadinta
storage.damaged-text: Galite tęsti su tuo, ką dar pavyksta nuskaityti, arba pradėti iš naujo. Niekas neištrinta.
storage.keep: Palikti, kas nesugadinta
storage.reset-keep-route: Ištrinti, bet palikti kalbas
storage.reset-all: Ištrinti viską
storage.newer: Jūsų pažangą išsaugojo naujesnė programėlės versija. Norėdami tęsti, atnaujinkite programėlę. Niekas nepakeista.

error.title: Įvyko klaida
error.text: Išsaugota pažanga nedingo.
error.not-found: Tokio puslapio nėra.
error.pack: Nepavyko įkelti šios kalbos.
