action.continue: Jätka
action.back: Tagasi
action.close: Sulge
action.cancel: Loobu
action.retry: Proovi uuesti
action.skip: Jäta vahele
action.start: Alusta
action.listen: Kuula
action.listen-slowly: Kuula aeglaselt
action.clear-search: Tühjenda otsing
action.home: Tagasi õpirajale
state.loading: Laadimine…
state.no-results: Midagi ei leitud. Proovi teist kirjaviisi.

role.subject: Alus
role.verb: Öeldis
role.object: Sihitis
role.complement: Öeldistäide
role.time: Aeg
role.place: Koht
role.receiver: Saaja
role.topic: Teema
role.experiencer: Asjaosaline
role.manner: Kuidas või miks
role.link: Sidend
role.other: Muu

context.by: "räägib {{who}}"
context.to: "kuulaja: {{who}}"
context.about: "kõne all: {{who}}"
context.female: "{{name}} (n)"
context.male: "{{name}} (m)"
context.a-man: mees
context.a-woman: naine
context.men: mitu meest
context.women: mitu naist
context.a-group: rühm inimesi
context.familiar: tuttavlik
context.polite: viisakas
context.inclusive: „meie“ koos kuulajaga
context.exclusive: „meie“ ilma kuulajata

gloss.here: "{{literal}}, siin: {{sense}}"
why.now.first: Siin on see osa alguses.
why.now.last: Siin on see osa lõpus.
why.now.after: Siin eelneb sellele osale {{phrase}}.
why.usual.first: Sagedamini on see alguses.
why.usual.last: Sagedamini on see lõpus.
why.usual.after: Sagedamini eelneb sellele {{phrase}}.

route.title: Tee sõnadest laused
route.source: Ma räägin
route.target: Ma õpin
route.search: Otsi keelt
route.same: Jätkamiseks vali kaks erinevat keelt.

level.title: Kust soovid alustada?
level.skipping: Eelmised tasemed märgitakse vahelejäetuks. Saad neid ikka läbida.
level.start: Alusta tasemelt {{level}}
level.A1.name: Algaja
level.A1.can: Oskan öelda lihtsaid asju enda ja igapäevaelu kohta.
level.A2.name: Algtase
level.A2.can: Oskan rääkida minevikust, teha plaane ja põhjendada.
level.B1.name: Kesktase
level.B1.can: Oskan mõtteid siduda, tingimusi seada ja teiste sõnu edasi anda.
level.B2.name: Kõrgem kesktase
level.B2.can: Oskan väljendada oletust ja kahetsust ning kaitsta oma seisukohta.
level.C1.name: Kõrgtase
level.C1.can: Oskan olulist rõhutada, väiteid täpsustada ja läbi rääkida.
level.C2.name: Meistritase
level.C2.can: Valdan irooniat, taktitundelist, ametlikku ja kirjanduslikku stiili.

placement.offer: Pole kindel? Proovi viit lauset
placement.pass: Ma ei tea
placement.result: Soovitame alustada tasemelt {{level}}
placement.score: "Õigeid vastuseid: {{right}}/{{total}}"
placement.other: Vali teine tase

path.power: Lauseehitusjõud
path.due: ootab kordamist
path.growing: "Mustreid õppimisel: {{number}}"
path.level-share: "Taseme {{level}} mustreid omandatud: {{done}}/{{total}}"
path.resume: Jätka · samm {{step}}/{{total}}
path.free-units: Taseme A1 kolm esimest õppetükki on tasuta.
path.show-free: Näita neid
path.change-route: Vaheta keeli

status.locked: Lukus
status.premium: Premium
status.available: Avatud
status.in-progress: Pooleli
status.completed: Läbitud
status.skipped: Vahele jäetud

unit.locked: Selle avamiseks lõpeta eelmine õppetükk.
unit.leave: Salvesta ja välju
unit.progress: Edenemine
unit.review: Õppetüki kordamine
unit.complete: Õppetükk läbitud!
unit.level-complete: Tase {{level}} läbitud!
unit.accuracy: Täpsus
unit.sentences: Laused
unit.words: Sõnad
unit.learned: Mida harjutasid
unit.almost: Peaaegu valmis
unit.almost-why: Õppetüki läbimiseks on vaja tulemust {{needed}}. Veel üks kordamine aitab õpitut kinnistada.
unit.review-again: Korda uuesti

match.title: Leia sõnapaarid
match.right: Õige paar.
match.wrong: Need kaks ei sobi kokku.

pattern.title: Uus lausemuster
pattern.shape: Ülesehitus
pattern.example: Näide

build.title: Koosta lause
build.answer: Sinu vastus
build.bank: Sõnakaardid
build.check: Kontrolli
build.hint: Vihje
build.hint-step: Vihje {{step}}/3
build.hint-role: "Järgmisena: {{role}}"
build.hint-placed: Järgmine kaart on {{word}}.
build.hint-done: Midagi pole puudu. Kontrolli vastust.
build.hint-extra: Lause lõpeb enne sõna {{word}}.
build.right: Õige!
build.wrong: Mitte päris
build.wrong-at: Vaata {{position}}. kohta.
build.missing: Midagi on veel puudu.
build.tries: "Katseid jäänud: {{number}}"
build.solution: Siin on lahendus
build.placed: Lisatud {{word}}.
build.removed: Eemaldatud {{word}}.
build.insert: Lisa sõna {{word}} ette
build.tip: Tähenduse nägemiseks hoia sõrme kaardil. Kaardi lisamiseks kahe kaardi vahele puuduta nende vahekohta.
build.object: Minu vastus oli õige
build.objected: Märgitud. Seda vastust ei loeta veaks ja leiad selle seadetest.

type.title: Kirjuta lause
type.by-reading: Võid kirjutada ka ladina tähtedega.
type.show-tiles: Näita kaarte
type.accents: "Jälgi õigekirja: {{word}}"
type.other-form: "{{typed}} on teine vorm. Vaata märke selle tähtedel."
type.other-word: Selles lauses on sõna {{typed}} asemel teine sõna, seega sinu vastust ei hinnatud. Proovi uuesti või vaata kaarte.

listen.title: Koosta kuuldud lause
listen.cannot: Ei saa praegu kuulata

find.title: "Puuduta seda osa: {{role}}"

xray.button: Röntgen
xray.title: Lause röntgen
xray.meaning: Tähendus
xray.why: Miks siin
xray.unsaid: Hea teada
xray.also: Samuti õige
xray.more: Näita rohkem
xray.clause.main: Pealause
xray.clause.adverbial: Kõrvallause
xray.clause.relative: Täiendlause

word.form: Algvorm
word.sentences: Laused selle sõnaga

correct.title: Puuduta viga
correct.choose: Vali, mis sinna sobib
correct.not-here: See osa on õige. Vaata uuesti.

story.title: Lugu
story.tip: Tõlke ja röntgeni nägemiseks puuduta lauset.
story.question: Küsimus {{number}}/{{total}}
story.translate: Näita tõlget
story.reread: Loe lugu uuesti

speak.title: Ütle valjusti
speak.record: Salvesta
speak.stop: Peata
speak.play: Kuula üle
speak.recording: Salvestamine… kuni 15 sekundit
speak.private: Salvestis jääb sellesse seadmesse ja kustutatakse, kui rakendusest väljud.
speak.reason: Mikrofoniga saad lause salvestada ja ennast kuulata. Salvestisi ei saadeta seadmest kuhugi.
speak.denied: Mikrofon on välja lülitatud
speak.open-settings: Ava seaded
speak.browser-steps: Luba brauseri seadetes sellel saidil mikrofoni kasutada ja proovi uuesti.
speak.failed: Salvestamine ei õnnestunud. Proovi uuesti.
speak.no-voice: Seadmes pole selle keele häält. Saad selle lisada kõnesünteesi seadetes.

review.title: Kordamine
review.empty: "Praegu pole midagi korrata. Järgmine kordamine: {{time}}"
review.none-yet: Korrata pole veel midagi. Õppetükkides õpitu tuleb siin uuesti ette.
review.weakest: Harjuta nõrgemaid mustreid
review.done: Kordamine tehtud!
review.remaining: "Veel korrata: {{number}}"
review.more: Jätka

words.title: Sõnad
words.search: Otsi sõnu
words.empty: Õpitud sõnad kogunevad siia.
words.first-unit: Alusta esimest õppetükki
words.strength: Tugevus {{box}}/5
words.due-now: Aeg korrata
words.due: "Järgmine kordamine: {{date}}"

patterns.title: Mustrid
patterns.search: Otsi mustreid
patterns.practice: Harjuta seda
patterns.mastered: Selge
patterns.growing: Õppimisel
patterns.new: Alustamata

progress.title: Edenemine
progress.power-how: Muster on selge, kui oled kõik selle viis lauset mitme päeva jooksul meelde tuletanud. Kõrgemad tasemed annavad rohkem jõudu.
progress.mastered: Omandatud mustrid
progress.units: Läbitud õppetükid
progress.of: "{{done}}/{{total}}"
progress.days: Viimased 30 päeva
progress.streak_one: "{{count}} päev järjest"
progress.streak_other: "{{count}} päeva järjest"
progress.studied: "Harjutuspäevi: {{number}}"

paywall.title: Ava kogu kursus
paywall.levels: Kõik õppetükid tasemetel A1–C2
paywall.routes: Kõik keeled igas suunas
paywall.offline: Töötab võrguühenduse, reklaamide ja kontota
paywall.plan: Premium, aastatellimus
paywall.price: "{{price}} aastas"
paywall.trial_one: "{{count}} päev tasuta, seejärel {{price}} aastas."
paywall.trial_other: "{{count}} päeva tasuta, seejärel {{price}} aastas."
paywall.renewal: Tellimus pikeneb igal aastal, kuni selle tühistad. Tasu vältimiseks tühista see oma poekontol vähemalt 24 tundi enne tellimusaasta või prooviaja lõppu.
paywall.unavailable: Hind pole saadaval
paywall.buy: Osta
paywall.restore: Taasta ost
paywall.manage: Halda tellimust
paywall.nothing: Kehtivat tellimust ei leitud
paywall.pending: Ost ootab kinnitust. Premium avaneb kohe, kui pood selle kinnitab.
paywall.failed: Pood ei saanud toimingut lõpule viia.
paywall.active: Premium on aktiivne
paywall.privacy: Privaatsuspõhimõtted
paywall.terms: Kasutustingimused

settings.title: Seaded
settings.routes: Sinu keeled
settings.routes-note: Iga keelepaari edenemist arvestatakse eraldi.
settings.add-route: Lisa keeli
settings.level: Alustamise tase
settings.theme: Kujundus
settings.theme.light: Hele
settings.theme.dark: Tume
settings.theme.colourful: Värviline
settings.learning: Õppimine
settings.speaking: Kõneharjutused
settings.readings: Hääldus sõnade kohal
settings.typing: Tuttavate lausete kirjutamine kordamisel
settings.listening: Kuulamisharjutused kordamisel
settings.tile-speech: Loe puudutatud kaart ette
settings.rate: Kõne kiirus
settings.slower: Aeglasem
settings.faster: Kiirem
settings.data: Sinu andmed
settings.reset: Lähtesta edenemine
settings.reset-ask: Kas lähtestada nende keelte edenemine?
settings.reset-note: Nende õppetükid, kordamised ja sõnad kustutatakse. Seda ei saa tagasi võtta.

objections.title: Vastused, mida pead õigeks
objections.note: Need jäävad sellesse seadmesse, kui sa neid ei ekspordi.
objections.export: Ekspordi loend
objections.clear: Tühjenda loend

backup.export: Ekspordi varukoopia
backup.import: Impordi varukoopia
backup.anki: Ekspordi laused Anki jaoks
backup.ask: Kas asendada sinu õpitulemused selle varukoopiaga?
backup.made: Salvestatud {{date}}
backup.summary: "Läbitud õppetükke: {{units}} · Kordamisülesandeid: {{items}}"
backup.warning: Kõik õpitulemused selles seadmes asendatakse. Premium ei kuulu varukoopiasse.
backup.confirm: Asenda
backup.done: Varukoopia on imporditud.
backup.cut-off: See varukoopia on poolik või rikutud. Midagi ei muudetud.
backup.foreign: See fail ei ole selle rakenduse varukoopia. Midagi ei muudetud.
backup.newer: See varukoopia on tehtud uuema versiooniga. Uuenda enne rakendust. Midagi ei muudetud.
backup.too-large: See fail on suurem kui 20 MB ega saa seega olla varukoopia. Midagi ei muudetud.
backup.failed: Faili ei õnnestunud avada või salvestada.

about.title: Teave
about.version: Versioon {{version}}
about.privacy: Privaatsus
about.privacy-text: Rakenduses pole kontot, reklaame ega analüütikat. Sinu õpitulemused ja salvestised jäävad sellesse seadmesse ning neid ei varundata pilve. Õpitulemuste ülekandmiseks ekspordi seadetes varukoopia.
about.course: Kuidas kursus valmis
about.course-text: Kursuse kirjutasid ja vaatasid üle tehisaru keelemudelid. Ükski emakeelne kõneleja pole seda üle vaadanud, seega võib selles olla vigu.
about.checked: Kui põhjalikult on iga keelt kontrollitud
about.reviews: "Sõltumatuid ülevaatusi mudelitelt: {{number}}"
about.blind-solve: Teine mudel lahendas valiku selle harjutusi vastuseid nägemata.
about.spelled: Õigekirja kontrolliti sõnastiku abil.
about.not-spelled: Õigekirja kontrollimiseks ei olnud usaldusväärset sõnastikku.
about.least-checked: "Kõige vähem kontrollitud keeled: {{languages}}"
about.licences: Litsentsid
about.licences-text: Kursuse tekst on loodud selle rakenduse jaoks. Rakendus kasutab järgmisi avatud lähtekoodiga teoseid.

storage.save-failed: Õpitulemusi ei õnnestunud salvestada. Vabasta ruumi ja proovi uuesti.
storage.blocked: See brauser ei luba andmeid salvestada, seega lähevad õpitulemused selle sulgemisel kaotsi.
storage.damaged: Osa salvestatud õpitulemustest on rikutud
storage.damaged-text: Võid jätkata sellega, mis on veel loetav, või alustada otsast. Midagi pole kustutatud.
storage.keep: Jäta loetav osa alles
storage.reset-keep-route: Lähtesta, kuid jäta keeled alles
storage.reset-all: Lähtesta kõik
storage.newer: Sinu õpitulemused on salvestatud rakenduse uuema versiooniga. Jätkamiseks uuenda rakendust. Midagi ei muudetud.

error.title: Midagi läks valesti
error.text: Salvestatud õpitulemused on alles.
error.not-found: Seda lehte pole olemas.
error.pack: Seda keelt ei õnnestunud laadida.
