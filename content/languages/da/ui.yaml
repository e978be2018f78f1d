action.continue: Fortsæt
action.back: Tilbage
action.close: Luk
action.cancel: Annuller
action.retry: Prøv igen
action.skip: Spring over
action.start: Start
action.listen: Lyt
action.listen-slowly: Afspil langsomt
action.clear-search: Ryd søgning
action.home: Tilbage til forløbet
state.loading: Indlæser …
state.no-results: Ingen resultater. Prøv en anden stavemåde.

role.subject: Subjekt
role.verb: Verbum
role.object: Objekt
role.complement: Prædikativ
role.time: Tid
role.place: Sted
role.receiver: Modtager
role.topic: Emne
role.experiencer: Berørt person
role.manner: Måde eller grund
role.link: Bindeord
role.other: Andet

context.by: "{{who}} taler"
context.to: til {{who}}
context.about: om {{who}}
context.female: "{{name}} (k)"
context.male: "{{name}} (m)"
context.a-man: en mand
context.a-woman: en kvinde
context.men: nogle mænd
context.women: nogle kvinder
context.a-group: en gruppe
context.familiar: uformelt
context.polite: høfligt
context.inclusive: »vi« omfatter lytteren
context.exclusive: »vi« uden lytteren

gloss.here: "{{literal}}, her: {{sense}}"
why.now.first: Her står dette led først.
why.now.last: Her står dette led sidst.
why.now.after: Her står dette led efter {{phrase}}.
why.usual.first: Oftest står det først.
why.usual.last: Oftest står det sidst.
why.usual.after: Oftest står det efter {{phrase}}.

route.title: Gør ord til sætninger
route.source: Jeg taler
route.target: Jeg lærer
route.search: Søg efter sprog
route.same: Vælg to forskellige sprog for at fortsætte.

level.title: Hvor vil du begynde?
level.skipping: Tidligere niveauer markeres som sprunget over. Du kan stadig tage dem.
level.start: Start på {{level}}
level.A1.name: Begynder
level.A1.can: Jeg kan sige enkle ting om mig selv og min hverdag.
level.A2.name: Let øvet
level.A2.can: Jeg kan tale om fortiden, lægge planer og give begrundelser.
level.B1.name: Mellemniveau
level.B1.can: Jeg kan forbinde tanker, stille betingelser og gengive, hvad andre siger.
level.B2.name: Øvet
level.B2.can: Jeg kan forestille mig ting, udtrykke fortrydelse og argumentere.
level.C1.name: Avanceret
level.C1.can: Jeg kan fremhæve en pointe, tage forbehold og forhandle.
level.C2.name: Ekspert
level.C2.can: Jeg kan bruge ironi, takt og formel eller litterær stil.

placement.offer: I tvivl? Prøv fem sætninger
placement.pass: Ved ikke
placement.result: Vi foreslår, at du starter på {{level}}
placement.score: "Rigtige svar: {{right}} af {{total}}"
placement.other: Vælg et andet niveau

path.power: Sætningsstyrke
path.due: klar til repetition
path.growing: "Mønstre på vej: {{number}}"
path.level-share: "Mestrede mønstre på {{level}}: {{done}} af {{total}}"
path.resume: Fortsæt · trin {{step}} af {{total}}
path.free-units: De første tre lektioner på A1 er gratis.
path.show-free: Vis dem
path.change-route: Skift sprog

status.locked: Låst
status.premium: Premium
status.available: Åben
status.in-progress: I gang
status.completed: Gennemført
status.skipped: Sprunget over

unit.locked: Gennemfør den forrige lektion for at åbne denne.
unit.leave: Gem og luk
unit.progress: Fremskridt
unit.review: Opsamling
unit.complete: Lektion gennemført!
unit.level-complete: Niveau {{level}} gennemført!
unit.accuracy: Rigtige svar
unit.sentences: Sætninger
unit.words: Ord
unit.learned: Det har du øvet
unit.almost: Næsten i mål
unit.almost-why: Du skal have {{needed}} for at gennemføre lektionen. En runde mere får det til at sidde fast.
unit.review-again: Repeter igen

match.title: Find ordparrene
match.right: De passer sammen.
match.wrong: De to passer ikke sammen.

pattern.title: Nyt mønster
pattern.shape: Sådan er det bygget op
pattern.example: Eksempel

build.title: Byg sætningen
build.answer: Dit svar
build.bank: Brikker
build.check: Tjek
build.hint: Tip
build.hint-step: Tip {{step}} af 3
build.hint-role: "Næste led: {{role}}"
build.hint-placed: Den næste brik er {{word}}.
build.hint-done: Der mangler ikke noget. Tjek dit svar.
build.hint-extra: Sætningen slutter før {{word}}.
build.right: Rigtigt!
build.wrong: Ikke helt
build.wrong-at: Se på plads nummer {{position}}.
build.missing: Der mangler stadig noget.
build.tries: "Forsøg tilbage: {{number}}"
build.solution: Her er løsningen
build.placed: "{{word}} er lagt."
build.removed: "{{word}} er fjernet."
build.insert: Indsæt før {{word}}
build.tip: Hold på en brik for at se, hvad den betyder. Tryk mellem to brikker for at indsætte en der.
build.object: Mit svar var rigtigt
build.objected: Noteret. Svaret tæller ikke som en fejl, og du kan finde det under Indstillinger.

type.title: Skriv sætningen
type.by-reading: Du kan også skrive den med latinske bogstaver.
type.show-tiles: Vis brikker
type.accents: "Bemærk stavemåden: {{word}}"
type.other-form: "{{typed}} er en anden form. Se på tegnene ved bogstaverne."
type.other-word: Sætningen bruger et andet ord end {{typed}}, så dit svar blev ikke bedømt. Prøv igen, eller vis brikkerne.

listen.title: Byg det, du hører
listen.cannot: Kan ikke lytte nu

find.title: "Tryk på dette led: {{role}}"

xray.button: Røntgen
xray.title: Røntgen af sætningen
xray.meaning: Betydning
xray.why: Hvorfor her
xray.unsaid: Godt at vide
xray.also: Også rigtigt
xray.more: Vis mere
xray.clause.main: Hovedsætning
xray.clause.adverbial: Ledsætning
xray.clause.relative: Beskrivende ledsætning

word.form: Opslagsform
word.sentences: Sætninger med dette ord

correct.title: Tryk på fejlen
correct.choose: Vælg, hvad der skal stå
correct.not-here: Den del er rigtig. Kig igen.

story.title: Historie
story.tip: Tryk på en sætning for at se oversættelse og røntgen.
story.question: Spørgsmål {{number}} af {{total}}
story.translate: Vis oversættelse
story.reread: Læs historien igen

speak.title: Sig det højt
speak.record: Optag
speak.stop: Stop
speak.play: Afspil
speak.recording: Optager … højst 15 sekunder
speak.private: Din optagelse bliver på denne enhed og slettes, når du forlader appen.
speak.reason: Med mikrofonen kan du optage en sætning og høre dig selv. Optagelserne forlader aldrig din enhed.
speak.denied: Mikrofonen er slået fra
speak.open-settings: Åbn indstillinger
speak.browser-steps: Giv siden adgang til mikrofonen i browserens indstillinger, og prøv igen.
speak.failed: Optagelsen mislykkedes. Prøv igen.
speak.no-voice: Enheden har ingen stemme til dette sprog. Du kan tilføje en i indstillingerne for oplæsning.

review.title: Repetition
review.empty: "Intet at repetere nu – næste gang: {{time}}"
review.none-yet: Der er ikke noget at repetere endnu. Det, du lærer i en lektion, dukker op her.
review.weakest: Øv dine svageste mønstre
review.done: Færdig med at repetere!
review.remaining: "Tilbage: {{number}}"
review.more: Bliv ved

words.title: Ord
words.search: Søg efter ord
words.empty: Her samles de ord, du lærer.
words.first-unit: Start første lektion
words.strength: Styrke {{box}} af 5
words.due-now: Repeter nu
words.due: "Næste repetition: {{date}}"

patterns.title: Mønstre
patterns.search: Søg efter mønstre
patterns.practice: Øv dette
patterns.mastered: Mestret
patterns.growing: På vej
patterns.new: Ikke begyndt

progress.title: Fremskridt
progress.power-how: Du mestrer et mønster, når du har husket alle dets fem sætninger over flere dage. Højere niveauer giver mere styrke.
progress.mastered: Mestrede mønstre
progress.units: Gennemførte lektioner
progress.of: "{{done}} af {{total}}"
progress.days: Seneste 30 dage
progress.streak_one: "{{count}} dag i træk"
progress.streak_other: "{{count}} dage i træk"
progress.studied: "Dage med træning: {{number}}"

paywall.title: Lås hele kurset op
paywall.levels: Alle lektioner fra A1 til C2
paywall.routes: Alle sprog i alle retninger
paywall.offline: Offline, uden reklamer og uden konto
paywall.plan: Premium, årligt
paywall.price: "{{price}} om året"
paywall.trial_one: Gratis i {{count}} dag, derefter {{price}} om året.
paywall.trial_other: Gratis i {{count}} dage, derefter {{price}} om året.
paywall.renewal: Abonnementet fornyes hvert år, indtil du opsiger det. Vil du undgå at betale, skal du opsige det via din konto i butikken, senest 24 timer før året eller prøveperioden udløber.
paywall.unavailable: Prisen kan ikke vises
paywall.buy: Køb
paywall.restore: Gendan køb
paywall.manage: Administrer abonnement
paywall.nothing: Intet aktivt abonnement fundet
paywall.pending: Dit køb afventer godkendelse. Premium låses op, så snart butikken bekræfter det.
paywall.failed: Butikken kunne ikke gennemføre handlingen.
paywall.active: Premium er aktivt
paywall.privacy: Privatlivspolitik
paywall.terms: Vilkår for brug

settings.title: Indstillinger
settings.routes: Dine sprog
settings.routes-note: Fremskridt gemmes for hvert sprogpar for sig.
settings.add-route: Tilføj sprog
settings.level: Startniveau
settings.theme: Tema
settings.theme.light: Lyst
settings.theme.dark: Mørkt
settings.theme.colourful: Farverigt
settings.learning: Læring
settings.speaking: Taleøvelser
settings.readings: Udtale over ordene
settings.typing: Skriv indlærte sætninger under repetition
settings.listening: Lytteøvelser under repetition
settings.tile-speech: Læs brikken op ved tryk
settings.rate: Talehastighed
settings.slower: Langsommere
settings.faster: Hurtigere
settings.data: Dine data
settings.reset: Nulstil fremskridt
settings.reset-ask: Vil du nulstille dine fremskridt for disse sprog?
settings.reset-note: Lektioner, repetitioner og ord for disse sprog slettes. Det kan ikke fortrydes.

objections.title: Svar, du mener var rigtige
objections.note: De bliver på denne enhed, medmindre du eksporterer dem.
objections.export: Eksporter listen
objections.clear: Ryd listen

backup.export: Eksporter sikkerhedskopi
backup.import: Importer sikkerhedskopi
backup.anki: Eksporter sætninger til Anki
backup.ask: Vil du erstatte dine fremskridt med denne sikkerhedskopi?
backup.made: Gemt {{date}}
backup.summary: "Gennemførte lektioner: {{units}} · Til repetition: {{items}}"
backup.warning: Alle fremskridt på denne enhed bliver erstattet. En sikkerhedskopi omfatter ikke Premium.
backup.confirm: Erstat
backup.done: Sikkerhedskopien er importeret.
backup.cut-off: Sikkerhedskopien er ufuldstændig eller beskadiget. Intet er ændret.
backup.foreign: Filen er ikke en sikkerhedskopi fra denne app. Intet er ændret.
backup.newer: Sikkerhedskopien er fra en nyere version. Opdater appen først. Intet er ændret.
backup.too-large: Filen er større end 20 MB, så den kan ikke være en sikkerhedskopi. Intet er ændret.
backup.failed: Filen kunne ikke åbnes eller gemmes.

about.title: Om appen
about.version: Version {{version}}
about.privacy: Privatliv
about.privacy-text: Der er ingen konto, reklamer eller sporing. Dine fremskridt og optagelser bliver på denne enhed og kommer ikke med i sikkerhedskopier i skyen. Vil du flytte dine fremskridt, kan du eksportere en sikkerhedskopi under Indstillinger.
about.course: Sådan er kurset lavet
about.course-text: Kurset er skrevet og gennemgået af sprogmodeller med kunstig intelligens. Ingen med sproget som modersmål har gennemgået det, så der kan være fejl.
about.checked: Så grundigt er hvert sprog tjekket
about.reviews: "Uafhængige gennemgange ved en model: {{number}}"
about.blind-solve: En anden model har løst et udvalg af øvelserne uden at se svarene.
about.spelled: Stavningen er tjekket med en ordbog.
about.not-spelled: Der fandtes ingen pålidelig ordbog at tjekke stavningen med.
about.least-checked: "Disse sprog er tjekket mindst: {{languages}}"
about.licences: Licenser
about.licences-text: Kursets tekst er appens egen. Appen er bygget med disse værker med åben kildekode.

storage.save-failed: Dine fremskridt kunne ikke gemmes. Frigør noget plads, og prøv igen.
storage.blocked: Browseren blokerer for lagring, så dine fremskridt går tabt, når du lukker den.
storage.damaged: Nogle gemte fremskridt er beskadiget
storage.damaged-text: Du kan fortsætte med alt det, der stadig kan læses, eller begynde forfra. Intet er slettet.
storage.keep: Behold det, der kan læses
storage.reset-keep-route: Nulstil, men behold mine sprog
storage.reset-all: Nulstil alt
storage.newer: Dine fremskridt er gemt af en nyere version af appen. Opdater appen for at fortsætte. Intet er ændret.

error.title: Noget gik galt
error.text: Dine gemte fremskridt er i god behold.
error.not-found: Siden findes ikke.
error.pack: Sproget kunne ikke indlæses.
