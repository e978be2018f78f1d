action.continue: Fortsett
action.back: Tilbake
action.close: Lukk
action.cancel: Avbryt
action.retry: Prøv igjen
action.skip: Hopp over
action.start: Start
action.listen: Lytt
action.listen-slowly: Spill sakte
action.clear-search: Tøm søket
action.home: Tilbake til kurset
state.loading: Laster …
state.no-results: Ingen treff. Prøv en annen stavemåte.

role.subject: Subjekt
role.verb: Verbal
role.object: Objekt
role.complement: Predikativ
role.time: Tid
role.place: Sted
role.receiver: Mottaker
role.topic: Tema
role.experiencer: Den det gjelder
role.manner: Måte eller årsak
role.link: Bindeord
role.other: Annet

context.by: "{{who}} snakker"
context.to: til {{who}}
context.about: om {{who}}
context.female: "{{name}} (k)"
context.male: "{{name}} (m)"
context.a-man: en mann
context.a-woman: en kvinne
context.men: noen menn
context.women: noen kvinner
context.a-group: en gruppe
context.familiar: uformelt
context.polite: høflig
context.inclusive: «vi» medregnet lytteren
context.exclusive: «vi» uten lytteren

gloss.here: "{{literal}}, her: {{sense}}"
why.now.first: Her står dette leddet først.
why.now.last: Her står dette leddet sist.
why.now.after: Her står dette leddet etter {{phrase}}.
why.usual.first: Oftere står det først.
why.usual.last: Oftere står det sist.
why.usual.after: Oftere står det etter {{phrase}}.

route.title: Gjør ord til setninger
route.source: Jeg snakker
route.target: Jeg lærer
route.search: Søk etter språk
route.same: Velg to forskjellige språk for å fortsette.

level.title: Hvor vil du begynne?
level.skipping: Tidligere nivåer merkes som hoppet over. Du kan fortsatt ta dem.
level.start: Begynn på {{level}}
level.A1.name: Nybegynner
level.A1.can: Jeg kan si enkle ting om meg selv og hverdagen.
level.A2.name: Litt øvet
level.A2.can: Jeg kan snakke om fortiden, legge planer og forklare hvorfor.
level.B1.name: Mellomnivå
level.B1.can: Jeg kan binde sammen tanker, stille betingelser og gjengi hva andre sier.
level.B2.name: Høyere mellomnivå
level.B2.can: Jeg kan snakke om tenkte tilfeller, uttrykke anger og argumentere.
level.C1.name: Avansert
level.C1.can: Jeg kan fremheve et poeng, nyansere en påstand og forhandle.
level.C2.name: Mesternivå
level.C2.can: Jeg behersker ironi, takt og formell eller litterær stil.

placement.offer: Usikker? Prøv fem setninger
placement.pass: Vet ikke
placement.result: Vi foreslår at du begynner på {{level}}
placement.score: "Riktige svar: {{right}} av {{total}}"
placement.other: Velg et annet nivå

path.power: Setningsstyrke
path.due: til repetisjon
path.growing: "Mønstre underveis: {{number}}"
path.level-share: "Mønstre du mestrer på {{level}}: {{done}} av {{total}}"
path.resume: Fortsett · trinn {{step}} av {{total}}
path.free-units: De tre første leksjonene på A1 er gratis.
path.show-free: Vis dem
path.change-route: Bytt språk

status.locked: Låst
status.premium: Premium
status.available: Tilgjengelig
status.in-progress: Påbegynt
status.completed: Fullført
status.skipped: Hoppet over

unit.locked: Fullfør forrige leksjon for å åpne denne.
unit.leave: Lagre og avslutt
unit.progress: Fremgang
unit.review: Repetisjon av leksjonen
unit.complete: Leksjonen er fullført!
unit.level-complete: Nivå {{level}} er fullført!
unit.accuracy: Andel riktige
unit.sentences: Setninger
unit.words: Ord
unit.learned: Dette har du øvd på
unit.almost: Nesten i mål
unit.almost-why: Du trenger {{needed}} for å fullføre leksjonen. Med én repetisjon til sitter det bedre.
unit.review-again: Repeter igjen

match.title: Finn ordparene
match.right: Riktig par.
match.wrong: De to hører ikke sammen.

pattern.title: Nytt mønster
pattern.shape: Slik er det bygd opp
pattern.example: Eksempel

build.title: Bygg setningen
build.answer: Svaret ditt
build.bank: Brikker
build.check: Sjekk
build.hint: Hint
build.hint-step: Hint {{step}} av 3
build.hint-role: "Neste ledd: {{role}}"
build.hint-placed: Neste brikke er {{word}}.
build.hint-done: Ingenting mangler. Sjekk svaret.
build.hint-extra: Setningen slutter før {{word}}.
build.right: Riktig!
build.wrong: Ikke helt
build.wrong-at: Se på plass {{position}}.
build.missing: Det mangler fortsatt noe.
build.tries: "Gjenstående forsøk: {{number}}"
build.solution: Her er løsningen
build.placed: La til {{word}}.
build.removed: Fjernet {{word}}.
build.insert: Sett inn foran {{word}}
build.tip: Hold på en brikke for å se hva den betyr. Trykk mellom to brikker for å sette inn en der.
build.object: Svaret mitt var riktig
build.objected: Notert. Svaret teller ikke som feil, og du finner det under Innstillinger.

type.title: Skriv setningen
type.by-reading: Du kan også skrive den med latinske bokstaver.
type.show-tiles: Vis brikker
type.accents: "Pass på stavemåten: {{word}}"
type.other-form: "{{typed}} er en annen form. Se på tegnene på bokstavene."
type.other-word: Denne setningen bruker et annet ord enn {{typed}}, så svaret ble ikke vurdert. Prøv igjen, eller vis brikkene.

listen.title: Bygg det du hører
listen.cannot: Kan ikke lytte nå

find.title: "Trykk på dette leddet: {{role}}"

xray.button: Røntgen
xray.title: Røntgen av setningen
xray.meaning: Betydning
xray.why: Hvorfor her
xray.unsaid: Greit å vite
xray.also: Også riktig
xray.more: Vis mer
xray.clause.main: Hovedsetning
xray.clause.adverbial: Leddsetning
xray.clause.relative: Relativsetning

word.form: Oppslagsform
word.sentences: Setninger med dette ordet

correct.title: Trykk på feilen
correct.choose: Velg det som skal stå der
correct.not-here: Den delen er riktig. Se en gang til.

story.title: Historie
story.tip: Trykk på en setning for å se oversettelse og røntgen.
story.question: Spørsmål {{number}} av {{total}}
story.translate: Vis oversettelse
story.reread: Les historien på nytt

speak.title: Si det høyt
speak.record: Ta opp
speak.stop: Stopp
speak.play: Spill av
speak.recording: Tar opp … inntil 15 sekunder
speak.private: Opptaket blir på denne enheten og slettes når du går ut av appen.
speak.reason: Med mikrofonen kan du ta opp en setning og høre på deg selv. Opptakene forlater aldri enheten din.
speak.denied: Mikrofonen er av
speak.open-settings: Åpne innstillinger
speak.browser-steps: Gi dette nettstedet tilgang til mikrofonen i innstillingene for nettleseren, og prøv igjen.
speak.failed: Opptaket mislyktes. Prøv igjen.
speak.no-voice: Enheten har ingen stemme for dette språket. Du kan legge til en i innstillingene for tekst til tale.

review.title: Repetisjon
review.empty: "Ingenting å repetere nå. Neste repetisjon: {{time}}"
review.none-yet: Ingenting å repetere ennå. Det du lærer i leksjonene, dukker opp igjen her.
review.weakest: Øv på de svakeste mønstrene dine
review.done: Ferdig repetert!
review.remaining: "Gjenstår: {{number}}"
review.more: Fortsett

words.title: Ord
words.search: Søk etter ord
words.empty: Ordene du lærer, samles her.
words.first-unit: Start første leksjon
words.strength: Styrke {{box}} av 5
words.due-now: Repeter nå
words.due: "Neste repetisjon: {{date}}"

patterns.title: Mønstre
patterns.search: Søk etter mønstre
patterns.practice: Øv på dette
patterns.mastered: Mestret
patterns.growing: Underveis
patterns.new: Ikke påbegynt

progress.title: Fremgang
progress.power-how: Du mestrer et mønster når du har husket alle de fem setningene over flere dager. Høyere nivåer gir mer styrke.
progress.mastered: Mønstre du mestrer
progress.units: Fullførte leksjoner
progress.of: "{{done}} av {{total}}"
progress.days: Siste 30 dager
progress.streak_one: "{{count}} dag på rad"
progress.streak_other: "{{count}} dager på rad"
progress.studied: "Dager du har øvd: {{number}}"

paywall.title: Lås opp hele kurset
paywall.levels: Alle leksjoner, fra A1 til C2
paywall.routes: Alle språk, i alle retninger
paywall.offline: Uten nett, reklame eller konto
paywall.plan: Premium, årlig
paywall.price: "{{price}} per år"
paywall.trial_one: Gratis i {{count}} dag, deretter {{price}} per år.
paywall.trial_other: Gratis i {{count}} dager, deretter {{price}} per år.
paywall.renewal: Abonnementet fornyes hvert år til du sier det opp. For å unngå å bli belastet må du si opp i butikkontoen din minst 24 timer før året eller prøveperioden er over.
paywall.unavailable: Prisen er ikke tilgjengelig
paywall.buy: Kjøp
paywall.restore: Gjenopprett kjøp
paywall.manage: Administrer abonnement
paywall.nothing: Fant ikke noe aktivt abonnement
paywall.pending: Kjøpet venter på godkjenning. Premium åpnes så snart butikken bekrefter det.
paywall.failed: Butikken kunne ikke fullføre dette.
paywall.active: Premium er aktivt
paywall.privacy: Personvernerklæring
paywall.terms: Bruksvilkår

settings.title: Innstillinger
settings.routes: Språkene dine
settings.routes-note: Hvert språkpar har sin egen fremgang.
settings.add-route: Legg til språk
settings.level: Startnivå
settings.theme: Tema
settings.theme.light: Lyst
settings.theme.dark: Mørkt
settings.theme.colourful: Fargerikt
settings.learning: Læring
settings.speaking: Muntlige øvelser
settings.readings: Uttale over ordene
settings.typing: Skriv velkjente setninger i Repetisjon
settings.listening: Lytteøvelser i Repetisjon
settings.tile-speech: Les opp brikker når du trykker på dem
settings.rate: Talehastighet
settings.slower: Saktere
settings.faster: Raskere
settings.data: Dataene dine
settings.reset: Nullstill fremgang
settings.reset-ask: Vil du nullstille fremgangen for disse språkene?
settings.reset-note: Leksjonene, repetisjonene og ordene blir slettet. Dette kan ikke angres.

objections.title: Svar du mener var riktige
objections.note: De blir på denne enheten med mindre du eksporterer dem.
objections.export: Eksporter listen
objections.clear: Tøm listen

backup.export: Eksporter sikkerhetskopi
backup.import: Importer sikkerhetskopi
backup.anki: Eksporter setninger til Anki
backup.ask: Vil du erstatte fremgangen din med denne sikkerhetskopien?
backup.made: Lagret {{date}}
backup.summary: "Fullførte leksjoner: {{units}} · Til repetisjon: {{items}}"
backup.warning: All fremgang på denne enheten blir erstattet. Sikkerhetskopien omfatter ikke Premium.
backup.confirm: Erstatt
backup.done: Sikkerhetskopien er importert.
backup.cut-off: Sikkerhetskopien er ufullstendig eller skadet. Ingenting ble endret.
backup.foreign: Filen er ikke en sikkerhetskopi fra denne appen. Ingenting ble endret.
backup.newer: Sikkerhetskopien er fra en nyere versjon. Oppdater appen først. Ingenting ble endret.
backup.too-large: Filen er større enn 20 MB og kan ikke være en sikkerhetskopi. Ingenting ble endret.
backup.failed: Filen kunne ikke åpnes eller lagres.

about.title: Om appen
about.version: Versjon {{version}}
about.privacy: Personvern
about.privacy-text: Appen har verken konto, reklame eller bruksanalyse. Fremgangen og opptakene dine blir på denne enheten og sikkerhetskopieres ikke til skyen. Vil du flytte fremgangen, eksporterer du en sikkerhetskopi under Innstillinger.
about.course: Slik ble kurset laget
about.course-text: Kurset er skrevet og gjennomgått av språkmodeller (kunstig intelligens). Ingen morsmålsbrukere har gått gjennom det, så det kan inneholde feil.
about.checked: Hvor grundig hvert språk er kontrollert
about.reviews: "Gjennomganger av uavhengige modeller: {{number}}"
about.blind-solve: En annen modell har løst et utvalg av oppgavene uten å se svarene.
about.spelled: Rettskrivingen er kontrollert mot en ordbok.
about.not-spelled: Det fantes ingen pålitelig ordbok å kontrollere rettskrivingen mot.
about.least-checked: "Disse språkene er minst kontrollert: {{languages}}"
about.licences: Lisenser
about.licences-text: Kursteksten er appens egen. Appen bygger på disse prosjektene med åpen kildekode.

storage.save-failed: Fremgangen kunne ikke lagres. Frigjør litt plass, og prøv igjen.
storage.blocked: Nettleseren blokkerer lagring, så fremgangen går tapt når du lukker den.
storage.damaged: Noe av den lagrede fremgangen er skadet
storage.damaged-text: Du kan fortsette med alt som fremdeles kan leses, eller begynne på nytt. Ingenting er slettet.
storage.keep: Behold det som kan leses
storage.reset-keep-route: Nullstill, men behold språkene
storage.reset-all: Nullstill alt
storage.newer: Fremgangen ble lagret av en nyere versjon av appen. Oppdater appen for å fortsette. Ingenting ble endret.

error.title: Noe gikk galt
error.text: Den lagrede fremgangen din er trygg.
error.not-found: Denne siden finnes ikke.
error.pack: Språket kunne ikke lastes inn.
