action.continue: Tovább
action.back: Vissza
action.close: Bezárás
action.cancel: Mégse
action.retry: Újra
action.skip: Kihagyás
action.start: Kezdés
action.listen: Meghallgatás
action.listen-slowly: Lassú lejátszás
action.clear-search: Keresés törlése
action.home: Vissza a leckékhez
state.loading: Betöltés…
state.no-results: Nincs találat. Próbáld másképp írni.

role.subject: Alany
role.verb: Ige
role.object: Tárgy
role.complement: Névszói rész
role.time: Idő
role.place: Hely
role.receiver: Címzett
role.topic: Téma
role.experiencer: Érintett személy
role.manner: Mód vagy ok
role.link: Kötőszó
role.other: Egyéb

context.by: "{{who}} beszél"
context.to: "hallgató: {{who}}"
context.about: "akiről szó van: {{who}}"
context.female: "{{name}} (nő)"
context.male: "{{name}} (férfi)"
context.a-man: egy férfi
context.a-woman: egy nő
context.men: néhány férfi
context.women: néhány nő
context.a-group: egy csoport
context.familiar: tegezés
context.polite: magázás
context.inclusive: „mi” a hallgatóval együtt
context.exclusive: „mi” a hallgató nélkül

gloss.here: "{{literal}}, itt: {{sense}}"
why.now.first: Ez a rész itt az első helyen áll.
why.now.last: Ez a rész itt az utolsó helyen áll.
why.now.after: "Ez a rész itt ezt követi: {{phrase}}."
why.usual.first: Gyakrabban áll az első helyen.
why.usual.last: Gyakrabban áll az utolsó helyen.
why.usual.after: "Gyakrabban követi ezt: {{phrase}}."

route.title: Építs szavakból mondatokat
route.source: Ezt beszélem
route.target: Ezt tanulom
route.search: Nyelv keresése
route.same: A folytatáshoz válassz két különböző nyelvet.

level.title: Hol szeretnéd kezdeni?
level.skipping: A korábbi szinteket kihagyottnak jelöljük, de bármikor elvégezheted őket.
level.start: Kezdés {{level}} szinten
level.A1.name: Kezdő
level.A1.can: El tudok mondani egyszerű dolgokat magamról és a mindennapokról.
level.A2.name: Alapszint
level.A2.can: Tudok a múltról beszélni, tervezni és indokolni.
level.B1.name: Középhaladó
level.B1.can: Össze tudom kapcsolni a gondolataimat, tudok feltételeket szabni és másokat idézni.
level.B2.name: Erős középhaladó
level.B2.can: Tudok feltételezni, megbánást kifejezni és érvelni.
level.C1.name: Haladó
level.C1.can: Tudok nyomatékosítani, árnyaltan fogalmazni és tárgyalni.
level.C2.name: Mesterszint
level.C2.can: Tudok ironikusan, tapintatosan, hivatalos vagy irodalmi stílusban fogalmazni.

placement.offer: Bizonytalan vagy? Próbálj ki öt mondatot
placement.pass: Nem tudom
placement.result: "Javasolt kezdőszint: {{level}}"
placement.score: "Helyes válaszok: {{right}}/{{total}}"
placement.other: Másik szintet választok

path.power: Mondatépítő erő
path.due: vár ismétlésre
path.growing: "Gyakorlás alatt álló minták: {{number}}"
path.level-share: "Elsajátított minták ({{level}}): {{done}}/{{total}}"
path.resume: "Folytatás · lépés: {{step}}/{{total}}"
path.free-units: Az A1 szint első három leckéje ingyenes.
path.show-free: Mutasd
path.change-route: Nyelvváltás

status.locked: Zárolva
status.premium: Prémium
status.available: Elérhető
status.in-progress: Folyamatban
status.completed: Teljesítve
status.skipped: Kihagyva

unit.locked: A megnyitásához fejezd be az előző leckét.
unit.leave: Mentés és kilépés
unit.progress: Haladás
unit.review: A lecke ismétlése
unit.complete: Lecke teljesítve!
unit.level-complete: "{{level}} szint teljesítve!"
unit.accuracy: Pontosság
unit.sentences: Mondatok
unit.words: Szavak
unit.learned: Amit gyakoroltál
unit.almost: Majdnem megvan
unit.almost-why: A lecke teljesítéséhez {{needed}} kell. Még egy ismétlés segít, hogy rögzüljön.
unit.review-again: Újra átismétlem

match.title: Párosítsd a szavakat
match.right: Megvan a pár.
match.wrong: Ez a kettő nem pár.

pattern.title: Új minta
pattern.shape: Így épül fel
pattern.example: Példa

build.title: Rakd össze a mondatot
build.answer: A válaszod
build.bank: Szókártyák
build.check: Ellenőrzés
build.hint: Tipp
build.hint-step: "Tipp: {{step}}/3"
build.hint-role: "Ez következik: {{role}}"
build.hint-placed: "A következő kártya: {{word}}."
build.hint-done: Semmi sem hiányzik. Ellenőrizd a válaszod.
build.hint-extra: "Ez már nem kell a mondatba: {{word}}."
build.right: Helyes!
build.wrong: Nem egészen
build.wrong-at: "Nézd meg ezt a helyet: {{position}}."
build.missing: Valami még hiányzik.
build.tries: "Hátralévő próbálkozások: {{number}}"
build.solution: Íme a megoldás
build.placed: "Letéve: {{word}}."
build.removed: "Eltávolítva: {{word}}."
build.insert: "Beszúrás ez elé: {{word}}"
build.tip: Tartsd lenyomva a kártyát, ha kíváncsi vagy a jelentésére. Beszúráshoz koppints két kártya közé.
build.object: Jó volt a válaszom
build.objected: Feljegyeztük. Ez a válasz nem számít hibának, és megtalálod a Beállításokban.

type.title: Írd be a mondatot
type.by-reading: Latin betűkkel is beírhatod.
type.show-tiles: Mutasd a kártyákat
type.accents: "Ügyelj a helyesírásra: {{word}}"
type.other-form: "Ez egy másik alak: {{typed}}. Figyeld meg az ékezeteket."
type.other-word: Ebben a mondatban {{typed}} helyett más szó áll, ezért a válaszodat nem értékeltük. Próbáld újra, vagy kérd a kártyákat.

listen.title: Rakd össze, amit hallasz
listen.cannot: Most nem tudom meghallgatni

find.title: "Koppints erre a részre: {{role}}"

xray.button: Röntgen
xray.title: Mondatröntgen
xray.meaning: Jelentés
xray.why: Miért itt áll?
xray.unsaid: Jó tudni
xray.also: Így is helyes
xray.more: Továbbiak
xray.clause.main: Főmondat
xray.clause.adverbial: Mellékmondat
xray.clause.relative: Vonatkozó mellékmondat

word.form: Szótári alak
word.sentences: Mondatok ezzel a szóval

correct.title: Koppints a hibára
correct.choose: Válaszd ki, mi illik oda
correct.not-here: Ez a rész rendben van. Nézd meg újra.

story.title: Történet
story.tip: A fordításért és a röntgenért koppints egy mondatra.
story.question: "Kérdés: {{number}}/{{total}}"
story.translate: Mutasd a fordítást
story.reread: Újra elolvasom a történetet

speak.title: Mondd ki hangosan
speak.record: Felvétel
speak.stop: Leállítás
speak.play: Lejátszás
speak.recording: Felvétel… legfeljebb 15 másodperc
speak.private: A felvétel ezen az eszközön marad, és törlődik, amikor kilépsz az alkalmazásból.
speak.reason: A mikrofonnal felvehetsz egy mondatot, és visszahallgathatod magad. A felvételek sosem hagyják el az eszközödet.
speak.denied: A mikrofon ki van kapcsolva
speak.open-settings: Beállítások megnyitása
speak.browser-steps: Engedélyezd a mikrofont ennek a webhelynek a böngésző beállításaiban, majd próbáld újra.
speak.failed: Nem sikerült a felvétel. Próbáld újra.
speak.no-voice: Az eszközön nincs hang ehhez a nyelvhez. A szövegfelolvasó beállításaiban adhatsz hozzá egyet.

review.title: Ismétlés
review.empty: "Most nincs teendő. Következő ismétlés: {{time}}"
review.none-yet: Még nincs mit ismételni. Amit a leckékben tanulsz, itt kerül elő újra.
review.weakest: Gyakorold a leggyengébb mintáidat
review.done: Kész az ismétlés!
review.remaining: "Még hátravan: {{number}}"
review.more: Folytatom

words.title: Szavak
words.search: Szó keresése
words.empty: Itt gyűlnek majd a megtanult szavak.
words.first-unit: Kezdd el az első leckét
words.strength: "Erősség: {{box}}/5"
words.due-now: Most esedékes
words.due: "Következő ismétlés: {{date}}"

patterns.title: Minták
patterns.search: Minta keresése
patterns.practice: Gyakorlás
patterns.mastered: Elsajátítva
patterns.growing: Alakul
patterns.new: Nincs elkezdve

progress.title: Haladás
progress.power-how: Egy mintát akkor sajátítasz el, ha mind az öt mondatát több különböző napon felidézted. A magasabb szintek több erőt adnak.
progress.mastered: Elsajátított minták
progress.units: Teljesített leckék
progress.of: "{{done}}/{{total}}"
progress.days: Az elmúlt 30 nap
progress.streak_one: "{{count}} napos sorozat"
progress.streak_other: "{{count}} napos sorozat"
progress.studied: "Gyakorlással töltött napok: {{number}}"

paywall.title: Nyisd meg a teljes tanfolyamot
paywall.levels: Minden lecke A1-től C2-ig
paywall.routes: Minden nyelv, bármelyik irányban
paywall.offline: Internet, reklámok és fiók nélkül
paywall.plan: Prémium, éves
paywall.price: Évi {{price}}
paywall.trial_one: "{{count}} napig ingyenes, utána évi {{price}}."
paywall.trial_other: "{{count}} napig ingyenes, utána évi {{price}}."
paywall.renewal: Az előfizetés évente megújul, amíg le nem mondod. Ha nem szeretnél fizetni, mondd le az áruházi fiókodban legalább 24 órával az év vagy a próbaidőszak vége előtt.
paywall.unavailable: Az ár nem érhető el
paywall.buy: Vásárlás
paywall.restore: Vásárlás visszaállítása
paywall.manage: Előfizetés kezelése
paywall.nothing: Nem található aktív előfizetés
paywall.pending: A vásárlásod jóváhagyásra vár. A Prémium megnyílik, amint az áruház visszaigazolja.
paywall.failed: Az áruház nem tudta végrehajtani a műveletet.
paywall.active: A Prémium aktív
paywall.privacy: Adatvédelmi szabályzat
paywall.terms: Felhasználási feltételek

settings.title: Beállítások
settings.routes: A nyelveid
settings.routes-note: Minden nyelvpárhoz külön haladás tartozik.
settings.add-route: Nyelvpár hozzáadása
settings.level: Kezdőszint
settings.theme: Téma
settings.theme.light: Világos
settings.theme.dark: Sötét
settings.theme.colourful: Színes
settings.learning: Tanulás
settings.speaking: Beszédgyakorlatok
settings.readings: Kiejtés a szavak fölött
settings.typing: Jól ismert mondatok begépelése ismétléskor
settings.listening: Hallás utáni feladatok ismétléskor
settings.tile-speech: Kártya felolvasása koppintáskor
settings.rate: Beszédtempó
settings.slower: Lassabb
settings.faster: Gyorsabb
settings.data: Az adataid
settings.reset: Haladás törlése
settings.reset-ask: Törlöd a haladásodat ennél a nyelvpárnál?
settings.reset-note: A hozzá tartozó leckék, ismétlések és szavak törlődnek. Ez nem vonható vissza.

objections.title: Szerinted helyes válaszok
objections.note: Ezen az eszközön maradnak, hacsak nem exportálod őket.
objections.export: Lista exportálása
objections.clear: Lista törlése

backup.export: Biztonsági mentés exportálása
backup.import: Biztonsági mentés importálása
backup.anki: Mondatok exportálása az Ankiba
backup.ask: Lecseréled a haladásodat erre a mentésre?
backup.made: "Mentve: {{date}}"
backup.summary: "Teljesített leckék: {{units}} · Ismétlendő elemek: {{items}}"
backup.warning: Ez felülírja az eszközön tárolt összes haladást. A mentés nem tartalmazza a Prémiumot.
backup.confirm: Csere
backup.done: A mentést importáltuk.
backup.cut-off: Ez a mentés hiányos vagy sérült. Semmi sem változott.
backup.foreign: Ez a fájl nem ennek az alkalmazásnak a mentése. Semmi sem változott.
backup.newer: Ez a mentés újabb verzióból származik. Előbb frissítsd az alkalmazást. Semmi sem változott.
backup.too-large: Ez a fájl nagyobb 20 MB-nál, így nem lehet biztonsági mentés. Semmi sem változott.
backup.failed: A fájlt nem sikerült megnyitni vagy menteni.

about.title: Névjegy
about.version: "Verzió: {{version}}"
about.privacy: Adatvédelem
about.privacy-text: Nincs fiók, reklám és használatelemzés. A haladásod és a felvételeid ezen az eszközön maradnak, felhőbe sem kerülnek. Ha át szeretnéd vinni a haladásodat, exportálj biztonsági mentést a Beállításokban.
about.course: Így készült a tanfolyam
about.course-text: A tanfolyamot mesterséges intelligencián alapuló nyelvi modellek írták és ellenőrizték. Anyanyelvi beszélő nem nézte át, ezért lehetnek benne hibák.
about.checked: Mennyire ellenőrzöttek az egyes nyelvek
about.reviews: "Független modellek ellenőrzései: {{number}}"
about.blind-solve: A feladatok egy részét egy másik modell a megoldások ismerete nélkül megoldotta.
about.spelled: A helyesírást szótár alapján ellenőriztük.
about.not-spelled: A helyesírás ellenőrzéséhez nem volt megbízható szótár.
about.least-checked: "A legkevésbé ellenőrzött nyelvek: {{languages}}"
about.licences: Licencek
about.licences-text: A tanfolyam szövege az alkalmazás saját anyaga. Az alkalmazás ezekre a nyílt forráskódú munkákra épül.

storage.save-failed: Nem sikerült menteni a haladásodat. Szabadíts fel tárhelyet, majd próbáld újra.
storage.blocked: Ez a böngésző tiltja az adattárolást, ezért a haladásod elvész, amikor bezárod.
storage.damaged: A mentett haladás egy része sérült
storage.damaged-text: Folytathatod azzal, ami még olvasható, vagy újrakezdheted. Semmit sem töröltünk.
storage.keep: Az olvasható adatok megtartása
storage.reset-keep-route: Törlés a nyelveim megtartásával
storage.reset-all: Minden törlése
storage.newer: A haladásodat az alkalmazás újabb verziója mentette. A folytatáshoz frissítsd az alkalmazást. Semmi sem változott.

error.title: Valami hiba történt
error.text: A mentett haladásod biztonságban van.
error.not-found: Ez az oldal nem létezik.
error.pack: Ezt a nyelvet nem sikerült betölteni.
