action.continue: Verder
action.back: Terug
action.close: Sluiten
action.cancel: Annuleren
action.retry: Opnieuw
action.skip: Overslaan
action.start: Starten
action.listen: Luisteren
action.listen-slowly: Langzaam afspelen
action.clear-search: Zoekopdracht wissen
action.home: Terug naar het leerpad
state.loading: Laden…
state.no-results: Niets gevonden. Probeer een andere spelling.

role.subject: Onderwerp
role.verb: Werkwoord
role.object: Voorwerp
role.complement: Naamwoordelijk deel
role.time: Tijd
role.place: Plaats
role.receiver: Ontvanger
role.topic: Thema
role.experiencer: Betrokkene
role.manner: Hoe of waarom
role.link: Verbinding
role.other: Overig

context.by: "{{who}} aan het woord"
context.to: tegen {{who}}
context.about: over {{who}}
context.female: "{{name}} (v)"
context.male: "{{name}} (m)"
context.a-man: een man
context.a-woman: een vrouw
context.men: een paar mannen
context.women: een paar vrouwen
context.a-group: een groep
context.familiar: informeel
context.polite: beleefd
context.inclusive: ‘we’ met de luisteraar erbij
context.exclusive: ‘we’ zonder de luisteraar

gloss.here: "{{literal}}, hier: {{sense}}"
why.now.first: Hier staat dit deel vooraan.
why.now.last: Hier staat dit deel achteraan.
why.now.after: Hier staat dit deel na {{phrase}}.
why.usual.first: Meestal staat het vooraan.
why.usual.last: Meestal staat het achteraan.
why.usual.after: Meestal staat het na {{phrase}}.

route.title: Maak zinnen van woorden
route.source: Ik spreek
route.target: Ik leer
route.search: Talen zoeken
route.same: Kies twee verschillende talen om verder te gaan.

level.title: Waar wil je beginnen?
level.skipping: Eerdere niveaus worden als overgeslagen gemarkeerd. Je kunt ze nog steeds doen.
level.start: Beginnen bij {{level}}
level.A1.name: Beginner
level.A1.can: Ik kan eenvoudige dingen zeggen over mezelf en het dagelijks leven.
level.A2.name: Basis
level.A2.can: Ik kan over het verleden praten, plannen maken en redenen geven.
level.B1.name: Halfgevorderd
level.B1.can: Ik kan verbanden leggen, voorwaarden stellen en vertellen wat anderen zeggen.
level.B2.name: Gevorderd
level.B2.can: Ik kan iets veronderstellen, spijt uitdrukken en een standpunt verdedigen.
level.C1.name: Vergevorderd
level.C1.can: Ik kan iets benadrukken, een bewering nuanceren en onderhandelen.
level.C2.name: Meesterschap
level.C2.can: Ik kan ironisch en tactvol zijn en formele of literaire taal gebruiken.

placement.offer: Twijfel je? Probeer vijf zinnen
placement.pass: Ik weet het niet
placement.result: We raden je aan bij {{level}} te beginnen
placement.score: "Goede antwoorden: {{right}} van de {{total}}"
placement.other: Ander niveau kiezen

path.power: Zinsbouwkracht
path.due: te herhalen
path.growing: "Patronen in opbouw: {{number}}"
path.level-share: "Beheerste patronen op {{level}}: {{done}} van de {{total}}"
path.resume: Verder · stap {{step}} van {{total}}
path.free-units: De eerste drie lessen van A1 zijn gratis.
path.show-free: Bekijken
path.change-route: Talen wijzigen

status.locked: Vergrendeld
status.premium: Premium
status.available: Beschikbaar
status.in-progress: Bezig
status.completed: Afgerond
status.skipped: Overgeslagen

unit.locked: Rond de vorige les af om deze te openen.
unit.leave: Opslaan en stoppen
unit.progress: Voortgang
unit.review: Herhaling van de les
unit.complete: Les afgerond!
unit.level-complete: Niveau {{level}} afgerond!
unit.accuracy: Score
unit.sentences: Zinnen
unit.words: Woorden
unit.learned: Dit heb je geoefend
unit.almost: Je bent er bijna
unit.almost-why: Je hebt {{needed}} nodig om deze les af te ronden. Herhaal nog een keer, dan blijft het beter hangen.
unit.review-again: Nog eens herhalen

match.title: Koppel de woorden
match.right: Gekoppeld.
match.wrong: Deze twee horen niet bij elkaar.

pattern.title: Nieuw patroon
pattern.shape: Zo zit het in elkaar
pattern.example: Voorbeeld

build.title: Bouw de zin
build.answer: Je antwoord
build.bank: Kaartjes
build.check: Nakijken
build.hint: Hint
build.hint-step: Hint {{step}} van 3
build.hint-role: "Nu komt: {{role}}"
build.hint-placed: Het volgende kaartje is {{word}}.
build.hint-done: Er ontbreekt niets. Laat je antwoord nakijken.
build.hint-extra: De zin eindigt voor {{word}}.
build.right: Goed!
build.wrong: Niet helemaal
build.wrong-at: Kijk naar plek {{position}}.
build.missing: Er ontbreekt nog iets.
build.tries: "Resterende pogingen: {{number}}"
build.solution: Dit is de oplossing
build.placed: "{{word}} geplaatst."
build.removed: "{{word}} weggehaald."
build.insert: Invoegen voor {{word}}
build.tip: Houd een kaartje ingedrukt voor de betekenis. Tik tussen twee kaartjes om er een in te voegen.
build.object: Mijn antwoord was goed
build.objected: Genoteerd. Dit antwoord telt niet als fout en je vindt het terug bij Instellingen.

type.title: Typ de zin
type.by-reading: Je kunt ook Latijnse letters gebruiken.
type.show-tiles: Kaartjes tonen
type.accents: "Let op de spelling: {{word}}"
type.other-form: "{{typed}} is een andere vorm. Let op de tekens bij de letters."
type.other-word: In deze zin staat een ander woord dan {{typed}}, dus je antwoord is niet beoordeeld. Probeer het opnieuw of bekijk de kaartjes.

listen.title: Bouw wat je hoort
listen.cannot: Ik kan nu niet luisteren

find.title: "Tik op dit zinsdeel: {{role}}"

xray.button: Ontleden
xray.title: Zinsontleding
xray.meaning: Betekenis
xray.why: Waarom hier
xray.unsaid: Goed om te weten
xray.also: Ook goed
xray.more: Meer tonen
xray.clause.main: Hoofdzin
xray.clause.adverbial: Bijzin
xray.clause.relative: Betrekkelijke bijzin

word.form: Woordenboekvorm
word.sentences: Zinnen met dit woord

correct.title: Tik op de fout
correct.choose: Kies wat daar hoort
correct.not-here: Dat deel klopt. Kijk nog eens.

story.title: Verhaal
story.tip: Tik op een zin voor de vertaling en de ontleding.
story.question: Vraag {{number}} van {{total}}
story.translate: Vertaling tonen
story.reread: Verhaal opnieuw lezen

speak.title: Zeg het hardop
speak.record: Opnemen
speak.stop: Stoppen
speak.play: Afspelen
speak.recording: Opname loopt… maximaal 15 seconden
speak.private: Je opname blijft op dit apparaat en wordt verwijderd als je de app verlaat.
speak.reason: Met de microfoon kun je een zin opnemen en jezelf terugluisteren. Opnamen blijven altijd op je apparaat.
speak.denied: De microfoon staat uit
speak.open-settings: Instellingen openen
speak.browser-steps: Geef deze site in je browserinstellingen toegang tot de microfoon en probeer het opnieuw.
speak.failed: De opname is mislukt. Probeer het opnieuw.
speak.no-voice: Dit apparaat heeft geen stem voor deze taal. Je kunt er een toevoegen in de instellingen voor tekst naar spraak.

review.title: Herhalen
review.empty: "Niets te herhalen. Volgende herhaling: {{time}}"
review.none-yet: Nog niets te herhalen. Wat je in een les leert, komt hier terug.
review.weakest: Oefen je zwakste patronen
review.done: Klaar met herhalen!
review.remaining: "Nog te herhalen: {{number}}"
review.more: Doorgaan

words.title: Woorden
words.search: Woorden zoeken
words.empty: Hier komen de woorden die je leert.
words.first-unit: Start de eerste les
words.strength: Sterkte {{box}} van 5
words.due-now: Nu herhalen
words.due: "Volgende herhaling: {{date}}"

patterns.title: Patronen
patterns.search: Patronen zoeken
patterns.practice: Oefenen
patterns.mastered: Beheerst
patterns.growing: In opbouw
patterns.new: Niet begonnen

progress.title: Voortgang
progress.power-how: Je beheerst een patroon als je alle vijf de zinnen op verschillende dagen nog wist. Hogere niveaus leveren meer kracht op.
progress.mastered: Beheerste patronen
progress.units: Afgeronde lessen
progress.of: "{{done}} van de {{total}}"
progress.days: Afgelopen 30 dagen
progress.streak_one: "{{count}} dag op rij"
progress.streak_other: "{{count}} dagen op rij"
progress.studied: "Dagen geoefend: {{number}}"

paywall.title: Ontgrendel de hele cursus
paywall.levels: Alle lessen, van A1 tot en met C2
paywall.routes: Alle talen, in elke richting
paywall.offline: Offline, zonder advertenties en zonder account
paywall.plan: Premium, per jaar
paywall.price: "{{price}} per jaar"
paywall.trial_one: "{{count}} dag gratis, daarna {{price}} per jaar."
paywall.trial_other: "{{count}} dagen gratis, daarna {{price}} per jaar."
paywall.renewal: Het abonnement wordt elk jaar verlengd totdat je opzegt. Wil je niet betalen, zeg dan uiterlijk 24 uur voor het einde van het jaar of de proefperiode op via je account in de appwinkel.
paywall.unavailable: Prijs niet beschikbaar
paywall.buy: Kopen
paywall.restore: Aankoop herstellen
paywall.manage: Abonnement beheren
paywall.nothing: Geen actief abonnement gevonden
paywall.pending: Je aankoop wacht op goedkeuring. Je krijgt Premium zodra de appwinkel de aankoop bevestigt.
paywall.failed: De appwinkel kon dit niet afronden.
paywall.active: Premium is actief
paywall.privacy: Privacybeleid
paywall.terms: Gebruiksvoorwaarden

settings.title: Instellingen
settings.routes: Je talen
settings.routes-note: Voor elke taalcombinatie wordt je voortgang apart bijgehouden.
settings.add-route: Talen toevoegen
settings.level: Beginniveau
settings.theme: Thema
settings.theme.light: Licht
settings.theme.dark: Donker
settings.theme.colourful: Kleurrijk
settings.learning: Leren
settings.speaking: Spreekoefeningen
settings.readings: Uitspraak boven de woorden
settings.typing: Bekende zinnen typen bij Herhalen
settings.listening: Luisteroefeningen bij Herhalen
settings.tile-speech: Kaartje uitspreken als je erop tikt
settings.rate: Spreeksnelheid
settings.slower: Langzamer
settings.faster: Sneller
settings.data: Je gegevens
settings.reset: Voortgang wissen
settings.reset-ask: Voortgang voor deze talen wissen?
settings.reset-note: De lessen, herhalingen en woorden voor deze talen worden gewist. Je kunt dit niet ongedaan maken.

objections.title: Antwoorden die volgens jou goed waren
objections.note: Ze blijven op dit apparaat, tenzij je ze exporteert.
objections.export: Lijst exporteren
objections.clear: Lijst wissen

backup.export: Back-up exporteren
backup.import: Back-up importeren
backup.anki: Zinnen exporteren voor Anki
backup.ask: Je voortgang vervangen door deze back-up?
backup.made: Opgeslagen op {{date}}
backup.summary: "Afgeronde lessen: {{units}} · Items om te herhalen: {{items}}"
backup.warning: Alle voortgang op dit apparaat wordt vervangen. Premium zit niet in een back-up.
backup.confirm: Vervangen
backup.done: Back-up geïmporteerd.
backup.cut-off: Deze back-up is onvolledig of beschadigd. Er is niets gewijzigd.
backup.foreign: Dit bestand is geen back-up van deze app. Er is niets gewijzigd.
backup.newer: Deze back-up komt uit een nieuwere versie. Werk eerst de app bij. Er is niets gewijzigd.
backup.too-large: Dit bestand is groter dan 20 MB en kan dus geen back-up zijn. Er is niets gewijzigd.
backup.failed: Het bestand kon niet worden geopend of opgeslagen.

about.title: Over de app
about.version: Versie {{version}}
about.privacy: Privacy
about.privacy-text: De app heeft geen account, advertenties of gebruiksanalyse. Je voortgang en opnamen blijven op dit apparaat en komen niet in back-ups in de cloud. Wil je je voortgang overzetten, exporteer dan een back-up bij Instellingen.
about.course: Hoe de cursus is gemaakt
about.course-text: De cursus is geschreven en nagekeken door AI-taalmodellen. Er heeft geen moedertaalspreker naar gekeken, dus er kunnen fouten in staan.
about.checked: Hoe grondig elke taal is gecontroleerd
about.reviews: "Onafhankelijke controles door een model: {{number}}"
about.blind-solve: Een ander model heeft een steekproef van de oefeningen gemaakt zonder de antwoorden te zien.
about.spelled: De spelling is gecontroleerd met een woordenboek.
about.not-spelled: Er was geen betrouwbaar woordenboek om de spelling te controleren.
about.least-checked: "Deze talen zijn het minst gecontroleerd: {{languages}}"
about.licences: Licenties
about.licences-text: De cursustekst is voor deze app geschreven. De app is gebouwd met de volgende opensourcesoftware.

storage.save-failed: Je voortgang kon niet worden opgeslagen. Maak ruimte vrij en probeer het opnieuw.
storage.blocked: Deze browser blokkeert opslag, dus je voortgang gaat verloren als je hem sluit.
storage.damaged: Een deel van je voortgang is beschadigd
storage.damaged-text: Je kunt verdergaan met alles wat nog leesbaar is, of opnieuw beginnen. Er is niets gewist.
storage.keep: Behouden wat leesbaar is
storage.reset-keep-route: Wissen, maar mijn talen behouden
storage.reset-all: Alles wissen
storage.newer: Je voortgang is opgeslagen met een nieuwere versie van de app. Werk de app bij om verder te gaan. Er is niets gewijzigd.

error.title: Er is iets misgegaan
error.text: Je opgeslagen voortgang is veilig.
error.not-found: Deze pagina bestaat niet.
error.pack: Deze taal kon niet worden geladen.
