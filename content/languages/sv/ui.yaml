action.continue: Fortsätt
action.back: Tillbaka
action.close: Stäng
action.cancel: Avbryt
action.retry: Försök igen
action.skip: Hoppa över
action.start: Börja
action.listen: Lyssna
action.listen-slowly: Lyssna långsamt
action.clear-search: Rensa sökningen
action.home: Tillbaka till kursen
state.loading: Läser in…
state.no-results: Inga träffar. Prova en annan stavning.

role.subject: Subjekt
role.verb: Verb
role.object: Objekt
role.complement: Predikativ
role.time: Tid
role.place: Plats
role.receiver: Mottagare
role.topic: Tema
role.experiencer: Berörd person
role.manner: Hur eller varför
role.link: Bindeord
role.other: Övrigt

context.by: "{{who}} talar"
context.to: till {{who}}
context.about: om {{who}}
context.female: "{{name}} (k)"
context.male: "{{name}} (m)"
context.a-man: en man
context.a-woman: en kvinna
context.men: några män
context.women: några kvinnor
context.a-group: en grupp
context.familiar: informellt
context.polite: artigt
context.inclusive: ”vi” med lyssnaren
context.exclusive: ”vi” utan lyssnaren

gloss.here: "{{literal}}, här: {{sense}}"
why.now.first: Här står den här delen först.
why.now.last: Här står den här delen sist.
why.now.after: Här står den här delen efter {{phrase}}.
why.usual.first: Oftare står den först.
why.usual.last: Oftare står den sist.
why.usual.after: Oftare står den efter {{phrase}}.

route.title: Gör meningar av ord
route.source: Jag talar
route.target: Jag lär mig
route.search: Sök språk
route.same: Välj två olika språk för att fortsätta.

level.title: Var vill du börja?
level.skipping: Tidigare nivåer markeras som överhoppade. Du kan fortfarande göra dem.
level.start: Börja på {{level}}
level.A1.name: Nybörjare
level.A1.can: Jag kan säga enkla saker om mig själv och min vardag.
level.A2.name: Grundnivå
level.A2.can: Jag kan berätta vad som har hänt, göra planer och förklara varför.
level.B1.name: Mellannivå
level.B1.can: Jag kan binda ihop tankar, ställa villkor och återge vad andra säger.
level.B2.name: Högre mellannivå
level.B2.can: Jag kan tala om tänkta situationer, uttrycka ånger och argumentera.
level.C1.name: Avancerad
level.C1.can: Jag kan betona en poäng, nyansera ett påstående och förhandla.
level.C2.name: Mästarnivå
level.C2.can: Jag kan uttrycka mig ironiskt, taktfullt, formellt och litterärt.

placement.offer: Osäker? Prova fem meningar
placement.pass: Jag vet inte
placement.result: Vi föreslår att du börjar på {{level}}
placement.score: "Rätta svar: {{right}} av {{total}}"
placement.other: Välj en annan nivå

path.power: Din byggstyrka
path.due: att repetera
path.growing: "Mönster på god väg: {{number}}"
path.level-share: "Inlärda mönster på {{level}}: {{done}} av {{total}}"
path.resume: Fortsätt · steg {{step}} av {{total}}
path.free-units: De tre första avsnitten på A1 är gratis.
path.show-free: Visa dem
path.change-route: Byt språk

status.locked: Låst
status.premium: Premium
status.available: Tillgängligt
status.in-progress: Påbörjat
status.completed: Klart
status.skipped: Överhoppat

unit.locked: Gör klart avsnittet före för att låsa upp det här.
unit.leave: Spara och avsluta
unit.progress: Framsteg
unit.review: Repetition av avsnittet
unit.complete: Avsnittet är klart!
unit.level-complete: Nivå {{level}} är klar!
unit.accuracy: Andel rätt
unit.sentences: Meningar
unit.words: Ord
unit.learned: Det här har du övat på
unit.almost: Nästan i mål
unit.almost-why: Du behöver {{needed}} för att klara avsnittet. Repetera en gång till, så sitter det bättre.
unit.review-again: Repetera igen

match.title: Para ihop orden
match.right: Rätt par.
match.wrong: De två hör inte ihop.

pattern.title: Nytt mönster
pattern.shape: Så är det uppbyggt
pattern.example: Exempel

build.title: Bygg meningen
build.answer: Ditt svar
build.bank: Brickor
build.check: Rätta
build.hint: Ledtråd
build.hint-step: Ledtråd {{step}} av 3
build.hint-role: "Nästa del: {{role}}"
build.hint-placed: Nästa bricka är {{word}}.
build.hint-done: Inget saknas. Tryck på Rätta.
build.hint-extra: Meningen slutar före {{word}}.
build.right: Rätt!
build.wrong: Inte riktigt
build.wrong-at: Titta på plats {{position}}.
build.missing: Något saknas fortfarande.
build.tries: "Försök kvar: {{number}}"
build.solution: Här är lösningen
build.placed: Du lade till {{word}}.
build.removed: Du tog bort {{word}}.
build.insert: Infoga före {{word}}
build.tip: Håll fingret på en bricka för att se vad den betyder. Tryck mellan två brickor för att infoga en där.
build.object: Mitt svar var rätt
build.objected: Noterat. Svaret räknas inte som fel, och du hittar det i Inställningar.

type.title: Skriv meningen
type.by-reading: Du kan också skriva med latinska bokstäver.
type.show-tiles: Visa brickor
type.accents: "Tänk på stavningen: {{word}}"
type.other-form: "{{typed}} är en annan form. Titta på tecknen vid bokstäverna."
type.other-word: Meningen har ett annat ord än {{typed}}, så ditt svar bedömdes inte. Försök igen eller visa brickorna.

listen.title: Bygg det du hör
listen.cannot: Kan inte lyssna nu

find.title: "Tryck på den här delen: {{role}}"

xray.button: Röntgen
xray.title: Meningsröntgen
xray.meaning: Betydelse
xray.why: Varför här
xray.unsaid: Bra att veta
xray.also: Också rätt
xray.more: Visa mer
xray.clause.main: Huvudsats
xray.clause.adverbial: Bisats
xray.clause.relative: Relativsats

word.form: Grundform
word.sentences: Meningar med det här ordet

correct.title: Tryck på felet
correct.choose: Välj vad som ska stå där
correct.not-here: Den delen är rätt. Titta igen.

story.title: Berättelse
story.tip: Tryck på en mening för att se översättning och röntgen.
story.question: Fråga {{number}} av {{total}}
story.translate: Visa översättning
story.reread: Läs berättelsen igen

speak.title: Säg det högt
speak.record: Spela in
speak.stop: Stoppa
speak.play: Spela upp
speak.recording: Spelar in… högst 15 sekunder
speak.private: Inspelningen stannar på enheten och raderas när du lämnar appen.
speak.reason: Med mikrofonen kan du spela in en mening och lyssna på dig själv. Inspelningarna lämnar aldrig din enhet.
speak.denied: Mikrofonen är avstängd
speak.open-settings: Öppna inställningar
speak.browser-steps: Tillåt mikrofonen i webbläsarens inställningar för den här webbplatsen och försök igen.
speak.failed: Det gick inte att spela in. Försök igen.
speak.no-voice: Enheten har ingen röst för det här språket. Du kan lägga till en i inställningarna för text till tal.

review.title: Repetera
review.empty: Inget att repetera – nästa repetition {{time}}
review.none-yet: Inget att repetera än. Det du lär dig i ett avsnitt kommer tillbaka här.
review.weakest: Öva på dina svagaste mönster
review.done: Repetitionen är klar!
review.remaining: "Kvar att repetera: {{number}}"
review.more: Fortsätt

words.title: Ord
words.search: Sök ord
words.empty: Här samlas orden du lär dig.
words.first-unit: Börja med första avsnittet
words.strength: Styrka {{box}} av 5
words.due-now: Dags att repetera
words.due: "Nästa repetition: {{date}}"

patterns.title: Mönster
patterns.search: Sök mönster
patterns.practice: Öva på det här
patterns.mastered: Inlärt
patterns.growing: På god väg
patterns.new: Inte påbörjat

progress.title: Framsteg
progress.power-how: Ett mönster är inlärt när du har kommit ihåg alla fem meningarna i det under flera dagar. Högre nivåer ger mer byggstyrka.
progress.mastered: Inlärda mönster
progress.units: Avklarade avsnitt
progress.of: "{{done}} av {{total}}"
progress.days: Senaste 30 dagarna
progress.streak_one: "{{count}} dag i rad"
progress.streak_other: "{{count}} dagar i rad"
progress.studied: "Dagar med övning: {{number}}"

paywall.title: Lås upp hela kursen
paywall.levels: Alla avsnitt, från A1 till C2
paywall.routes: Alla språk, åt vilket håll du vill
paywall.offline: Offline, utan reklam och utan konto
paywall.plan: Premium, årsvis
paywall.price: "{{price}} per år"
paywall.trial_one: Gratis i {{count}} dag, sedan {{price}} per år.
paywall.trial_other: Gratis i {{count}} dagar, sedan {{price}} per år.
paywall.renewal: Prenumerationen förnyas varje år tills du säger upp den. För att inte debiteras säger du upp den i ditt butikskonto minst 24 timmar innan året eller provperioden är slut.
paywall.unavailable: Priset kan inte visas
paywall.buy: Köp
paywall.restore: Återställ köp
paywall.manage: Hantera prenumeration
paywall.nothing: Ingen aktiv prenumeration hittades
paywall.pending: Ditt köp väntar på godkännande. Premium låses upp så snart butiken har bekräftat det.
paywall.failed: Butiken kunde inte slutföra åtgärden.
paywall.active: Premium är aktivt
paywall.privacy: Integritetspolicy
paywall.terms: Användarvillkor

settings.title: Inställningar
settings.routes: Dina språk
settings.routes-note: Framstegen sparas för varje språkpar.
settings.add-route: Lägg till språk
settings.level: Startnivå
settings.theme: Tema
settings.theme.light: Ljust
settings.theme.dark: Mörkt
settings.theme.colourful: Färgglatt
settings.learning: Inlärning
settings.speaking: Talövningar
settings.readings: Uttal ovanför orden
settings.typing: Skriv välkända meningar vid repetition
settings.listening: Hörövningar vid repetition
settings.tile-speech: Läs upp brickan när du trycker på den
settings.rate: Talhastighet
settings.slower: Långsammare
settings.faster: Snabbare
settings.data: Dina data
settings.reset: Nollställ framsteg
settings.reset-ask: Vill du nollställa framstegen för de här språken?
settings.reset-note: Deras avsnitt, repetitioner och ord raderas. Det går inte att ångra.

objections.title: Svar som du anser var rätt
objections.note: De stannar på enheten om du inte exporterar dem.
objections.export: Exportera listan
objections.clear: Rensa listan

backup.export: Exportera säkerhetskopia
backup.import: Importera säkerhetskopia
backup.anki: Exportera meningar till Anki
backup.ask: Vill du ersätta dina framsteg med den här säkerhetskopian?
backup.made: Sparad {{date}}
backup.summary: "Avklarade avsnitt: {{units}} · Repetitionskort: {{items}}"
backup.warning: Alla framsteg på enheten ersätts. Premium ingår inte i säkerhetskopian.
backup.confirm: Ersätt
backup.done: Säkerhetskopian har importerats.
backup.cut-off: Säkerhetskopian är ofullständig eller skadad. Inget har ändrats.
backup.foreign: Filen är ingen säkerhetskopia från den här appen. Inget har ändrats.
backup.newer: Säkerhetskopian kommer från en nyare version. Uppdatera appen först. Inget har ändrats.
backup.too-large: Filen är större än 20 MB och kan därför inte vara en säkerhetskopia. Inget har ändrats.
backup.failed: Det gick inte att öppna eller spara filen.

about.title: Om appen
about.version: Version {{version}}
about.privacy: Integritet
about.privacy-text: Appen har inga konton, ingen reklam och ingen spårning. Dina framsteg och inspelningar stannar på enheten och säkerhetskopieras inte till molnet. Vill du flytta dina framsteg exporterar du en säkerhetskopia i Inställningar.
about.course: Så gjordes kursen
about.course-text: Kursen har skrivits och granskats av AI-språkmodeller. Ingen modersmålstalare har granskat den, så den kan innehålla fel.
about.checked: Så har varje språk kontrollerats
about.reviews: "Oberoende modellgranskningar: {{number}}"
about.blind-solve: En annan modell har löst ett urval av övningarna utan att se svaren.
about.spelled: Stavningen har kontrollerats mot en ordlista.
about.not-spelled: Det fanns ingen tillförlitlig ordlista att kontrollera stavningen mot.
about.least-checked: "De här språken är minst kontrollerade: {{languages}}"
about.licences: Licenser
about.licences-text: Kurstexten är appens egen. Appen bygger på följande projekt med öppen källkod.

storage.save-failed: Det gick inte att spara dina framsteg. Frigör lite utrymme och försök igen.
storage.blocked: Webbläsaren blockerar lagring, så dina framsteg försvinner när du stänger den.
storage.damaged: En del av dina sparade framsteg är skadade
storage.damaged-text: Du kan fortsätta med allt som går att läsa eller börja om. Inget har raderats.
storage.keep: Behåll det som går att läsa
storage.reset-keep-route: Nollställ men behåll mina språk
storage.reset-all: Nollställ allt
storage.newer: Dina framsteg sparades av en nyare version av appen. Uppdatera appen för att fortsätta. Inget har ändrats.

error.title: Något gick fel
error.text: Dina sparade framsteg finns kvar.
error.not-found: Sidan finns inte.
error.pack: Det gick inte att läsa in språket.
