action.continue: Weiter
action.back: Zurück
action.close: Schließen
action.cancel: Abbrechen
action.retry: Erneut versuchen
action.skip: Überspringen
action.start: Starten
action.listen: Anhören
action.listen-slowly: Langsam anhören
action.clear-search: Suche löschen
action.home: Zurück zum Lernpfad
state.loading: Wird geladen …
state.no-results: Nichts gefunden. Versuch eine andere Schreibweise.

role.subject: Subjekt
role.verb: Verb
role.object: Objekt
role.complement: Ergänzung
role.time: Zeit
role.place: Ort
role.receiver: Empfänger
role.topic: Thema
role.experiencer: Betroffene Person
role.manner: Wie oder warum
role.link: Bindewort
role.other: Sonstiges

context.by: "Wer spricht: {{who}}"
context.to: "Gegenüber: {{who}}"
context.about: "Gemeint: {{who}}"
context.female: "{{name}} (w)"
context.male: "{{name}} (m)"
context.a-man: ein Mann
context.a-woman: eine Frau
context.men: mehrere Männer
context.women: mehrere Frauen
context.a-group: eine Gruppe
context.familiar: vertraut
context.polite: höflich
context.inclusive: „wir“ mit dem Gegenüber
context.exclusive: „wir“ ohne das Gegenüber

gloss.here: "{{literal}}, hier: {{sense}}"
why.now.first: Hier steht dieser Teil am Anfang.
why.now.last: Hier steht dieser Teil am Ende.
why.now.after: Hier steht dieser Teil nach {{phrase}}.
why.usual.first: Häufiger steht er am Anfang.
why.usual.last: Häufiger steht er am Ende.
why.usual.after: Häufiger steht er nach {{phrase}}.

route.title: Mach aus Wörtern Sätze
route.source: Ich spreche
route.target: Ich lerne
route.search: Sprache suchen
route.same: Wähle zwei verschiedene Sprachen, um fortzufahren.

level.title: Wo möchtest du einsteigen?
level.skipping: Frühere Stufen werden als übersprungen markiert. Du kannst sie trotzdem üben.
level.start: Mit {{level}} starten
level.A1.name: Einstieg
level.A1.can: Ich kann einfache Dinge über mich und meinen Alltag sagen.
level.A2.name: Grundkenntnisse
level.A2.can: Ich kann über Vergangenes sprechen, Pläne machen und Gründe nennen.
level.B1.name: Mittelstufe
level.B1.can: Ich kann Gedanken verknüpfen, Bedingungen nennen und wiedergeben, was andere sagen.
level.B2.name: Gute Mittelstufe
level.B2.can: Ich kann Gedankenspiele anstellen, Bedauern ausdrücken und argumentieren.
level.C1.name: Fortgeschritten
level.C1.can: Ich kann Wichtiges hervorheben, Aussagen einschränken und verhandeln.
level.C2.name: Meisterstufe
level.C2.can: Ich kann mich ironisch, taktvoll, förmlich oder literarisch ausdrücken.

placement.offer: Unsicher? Teste dich mit fünf Sätzen
placement.pass: Weiß ich nicht
placement.result: Wir empfehlen den Einstieg bei {{level}}
placement.score: "Richtige Antworten: {{right}} von {{total}}"
placement.other: Andere Stufe wählen

path.power: Satzbau-Power
path.due: zu wiederholen
path.growing: "Satzmuster in Arbeit: {{number}}"
path.level-share: "Gemeisterte Satzmuster in {{level}}: {{done}} von {{total}}"
path.resume: Weiter · Schritt {{step}} von {{total}}
path.free-units: Die ersten drei Lektionen in A1 sind kostenlos.
path.show-free: Anzeigen
path.change-route: Sprachen wechseln

status.locked: Gesperrt
status.premium: Premium
status.available: Verfügbar
status.in-progress: Begonnen
status.completed: Abgeschlossen
status.skipped: Übersprungen

unit.locked: Schließe die vorige Lektion ab, um diese freizuschalten.
unit.leave: Speichern und beenden
unit.progress: Fortschritt
unit.review: Wiederholung der Lektion
unit.complete: Lektion geschafft!
unit.level-complete: Stufe {{level}} geschafft!
unit.accuracy: Trefferquote
unit.sentences: Sätze
unit.words: Wörter
unit.learned: Das hast du geübt
unit.almost: Fast geschafft
unit.almost-why: Du brauchst {{needed}}, um diese Lektion abzuschließen. Nach einer weiteren Wiederholung sitzt es besser.
unit.review-again: Noch einmal üben

match.title: Ordne die Wörter zu
match.right: Passt.
match.wrong: Die beiden passen nicht zusammen.

pattern.title: Neues Satzmuster
pattern.shape: So wird es gebildet
pattern.example: Beispiel

build.title: Bilde den Satz
build.answer: Deine Antwort
build.bank: Kärtchen
build.check: Prüfen
build.hint: Tipp
build.hint-step: Tipp {{step}} von 3
build.hint-role: "Als Nächstes kommt: {{role}}"
build.hint-placed: Das nächste Kärtchen ist {{word}}.
build.hint-done: Es fehlt nichts mehr. Prüfe deine Antwort.
build.hint-extra: Der Satz endet vor {{word}}.
build.right: Richtig!
build.wrong: Nicht ganz
build.wrong-at: Sieh dir Position {{position}} an.
build.missing: Da fehlt noch etwas.
build.tries: "Versuche übrig: {{number}}"
build.solution: Hier ist die Lösung
build.placed: "{{word}} eingesetzt."
build.removed: "{{word}} entfernt."
build.insert: Vor {{word}} einfügen
build.tip: Halte ein Kärtchen gedrückt, um seine Bedeutung zu sehen. Tippe zwischen zwei Kärtchen, um dort eines einzufügen.
build.object: Meine Antwort war richtig
build.objected: Notiert. Diese Antwort zählt nicht als Fehler. Du findest sie in den Einstellungen.

type.title: Schreib den Satz
type.by-reading: Du kannst ihn auch in lateinischen Buchstaben eingeben.
type.show-tiles: Kärtchen zeigen
type.accents: "Achte auf die Schreibweise: {{word}}"
type.other-form: "{{typed}} ist eine andere Form. Achte auf die Zeichen an den Buchstaben."
type.other-word: In diesem Satz steht ein anderes Wort als {{typed}}, deshalb wurde deine Antwort nicht gewertet. Versuch es noch einmal oder lass dir die Kärtchen zeigen.

listen.title: Bilde den Satz, den du hörst
listen.cannot: Kann gerade nichts anhören

find.title: "Tippe auf diesen Teil: {{role}}"

xray.button: Satzlupe
xray.title: Der Satz unter der Lupe
xray.meaning: Bedeutung
xray.why: Warum hier?
xray.unsaid: Gut zu wissen
xray.also: Auch richtig
xray.more: Mehr anzeigen
xray.clause.main: Hauptsatz
xray.clause.adverbial: Nebensatz
xray.clause.relative: Relativsatz

word.form: Grundform
word.sentences: Sätze mit diesem Wort

correct.title: Tippe auf den Fehler
correct.choose: Wähle, was dort hingehört
correct.not-here: Dieser Teil stimmt. Schau noch einmal hin.

story.title: Geschichte
story.tip: Tippe auf einen Satz, um Übersetzung und Satzlupe zu öffnen.
story.question: Frage {{number}} von {{total}}
story.translate: Übersetzung anzeigen
story.reread: Geschichte noch einmal lesen

speak.title: Sprich den Satz laut
speak.record: Aufnehmen
speak.stop: Stopp
speak.play: Abspielen
speak.recording: Aufnahme läuft … bis zu 15 Sekunden
speak.private: Deine Aufnahme bleibt auf diesem Gerät und wird gelöscht, wenn du die App verlässt.
speak.reason: Mit dem Mikrofon kannst du einen Satz aufnehmen und dir selbst zuhören. Die Aufnahmen verlassen dein Gerät nie.
speak.denied: Das Mikrofon ist aus
speak.open-settings: Einstellungen öffnen
speak.browser-steps: Erlaube dieser Seite in den Einstellungen deines Browsers den Zugriff auf das Mikrofon und versuch es dann noch einmal.
speak.failed: Die Aufnahme hat nicht geklappt. Versuch es noch einmal.
speak.no-voice: Dieses Gerät hat keine Stimme für diese Sprache. Du kannst in den Einstellungen zur Sprachausgabe eine hinzufügen.

review.title: Training
review.empty: "Nichts fällig – nächstes Training: {{time}}"
review.none-yet: Noch gibt es nichts zu wiederholen. Was du in einer Lektion lernst, taucht hier wieder auf.
review.weakest: Schwächste Satzmuster üben
review.done: Training geschafft!
review.remaining: "Noch fällig: {{number}}"
review.more: Weitermachen

words.title: Wörter
words.search: Wörter suchen
words.empty: Hier sammeln sich die Wörter, die du lernst.
words.first-unit: Erste Lektion starten
words.strength: Lernstand {{box}} von 5
words.due-now: Jetzt fällig
words.due: "Nächste Wiederholung: {{date}}"

patterns.title: Muster
patterns.search: Satzmuster suchen
patterns.practice: Jetzt üben
patterns.mastered: Gemeistert
patterns.growing: In Arbeit
patterns.new: Nicht begonnen

progress.title: Fortschritt
progress.power-how: Ein Satzmuster ist gemeistert, wenn du alle fünf Sätze dazu über mehrere Tage hinweg gewusst hast. Höhere Stufen bringen mehr Power.
progress.mastered: Gemeisterte Satzmuster
progress.units: Abgeschlossene Lektionen
progress.of: "{{done}} von {{total}}"
progress.days: Letzte 30 Tage
progress.streak_one: "{{count}} Tag in Folge"
progress.streak_other: "{{count}} Tage in Folge"
progress.studied: "Lerntage: {{number}}"

paywall.title: Den ganzen Kurs freischalten
paywall.levels: Alle Lektionen von A1 bis C2
paywall.routes: Alle Sprachen, in jeder Richtung
paywall.offline: Offline, ohne Werbung und ohne Konto
paywall.plan: Premium, jährlich
paywall.price: "{{price}} pro Jahr"
paywall.trial_one: "{{count}} Tag kostenlos, danach {{price}} pro Jahr."
paywall.trial_other: "{{count}} Tage kostenlos, danach {{price}} pro Jahr."
paywall.renewal: Das Abo verlängert sich jährlich, bis du es kündigst. Damit nichts abgebucht wird, kündige in deinem Store-Konto spätestens 24 Stunden vor Ablauf des Jahres oder der Testphase.
paywall.unavailable: Preis nicht verfügbar
paywall.buy: Kaufen
paywall.restore: Kauf wiederherstellen
paywall.manage: Abo verwalten
paywall.nothing: Kein aktives Abo gefunden
paywall.pending: Dein Kauf muss noch genehmigt werden. Premium wird freigeschaltet, sobald der Store ihn bestätigt.
paywall.failed: Der Store konnte den Vorgang nicht abschließen.
paywall.active: Premium ist aktiv
paywall.privacy: Datenschutzerklärung
paywall.terms: Nutzungsbedingungen

settings.title: Einstellungen
settings.routes: Deine Sprachen
settings.routes-note: Jedes Sprachpaar hat seinen eigenen Fortschritt.
settings.add-route: Sprachen hinzufügen
settings.level: Einstiegsstufe
settings.theme: Design
settings.theme.light: Hell
settings.theme.dark: Dunkel
settings.theme.colourful: Bunt
settings.learning: Lernen
settings.speaking: Sprechübungen
settings.readings: Aussprache über den Wörtern
settings.typing: Vertraute Sätze im Training eintippen
settings.listening: Hörübungen im Training
settings.tile-speech: Kärtchen beim Antippen vorlesen
settings.rate: Sprechtempo
settings.slower: Langsamer
settings.faster: Schneller
settings.data: Deine Daten
settings.reset: Fortschritt zurücksetzen
settings.reset-ask: Fortschritt für diese Sprachen zurücksetzen?
settings.reset-note: Die zugehörigen Lektionen, Wiederholungen und Wörter werden gelöscht. Das lässt sich nicht rückgängig machen.

objections.title: Antworten, die du für richtig hältst
objections.note: Sie bleiben auf diesem Gerät, solange du sie nicht exportierst.
objections.export: Liste exportieren
objections.clear: Liste leeren

backup.export: Sicherung exportieren
backup.import: Sicherung importieren
backup.anki: Sätze für Anki exportieren
backup.ask: Deinen Fortschritt durch diese Sicherung ersetzen?
backup.made: Gespeichert am {{date}}
backup.summary: "Abgeschlossene Lektionen: {{units}} · Einträge im Training: {{items}}"
backup.warning: Der gesamte Fortschritt auf diesem Gerät wird ersetzt. Premium ist nicht Teil einer Sicherung.
backup.confirm: Ersetzen
backup.done: Sicherung importiert.
backup.cut-off: Diese Sicherung ist unvollständig oder beschädigt. Es wurde nichts geändert.
backup.foreign: Diese Datei ist keine Sicherung aus dieser App. Es wurde nichts geändert.
backup.newer: Diese Sicherung stammt aus einer neueren Version. Aktualisiere zuerst die App. Es wurde nichts geändert.
backup.too-large: Diese Datei ist größer als 20 MB und kann daher keine Sicherung sein. Es wurde nichts geändert.
backup.failed: Die Datei konnte nicht geöffnet oder gespeichert werden.

about.title: Über die App
about.version: Version {{version}}
about.privacy: Datenschutz
about.privacy-text: Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse. Dein Fortschritt und deine Aufnahmen bleiben auf diesem Gerät und werden nicht in der Cloud gesichert. Um deinen Fortschritt zu übertragen, exportiere in den Einstellungen eine Sicherung.
about.course: So ist der Kurs entstanden
about.course-text: Der Kurs wurde von KI-Sprachmodellen geschrieben und geprüft. Muttersprachler haben ihn nicht geprüft, deshalb kann er Fehler enthalten.
about.checked: Wie gründlich jede Sprache geprüft wurde
about.reviews: "Unabhängige Prüfungen durch Modelle: {{number}}"
about.blind-solve: Ein anderes Modell hat eine Stichprobe der Übungen gelöst, ohne die Antworten zu kennen.
about.spelled: Die Rechtschreibung wurde mit einem Wörterbuch geprüft.
about.not-spelled: Zur Prüfung der Rechtschreibung gab es kein verlässliches Wörterbuch.
about.least-checked: "Diese Sprachen wurden am wenigsten geprüft: {{languages}}"
about.licences: Lizenzen
about.licences-text: Die Kurstexte wurden eigens für diese App verfasst. Die App nutzt die folgenden quelloffenen Werke.

storage.save-failed: Dein Fortschritt konnte nicht gespeichert werden. Gib Speicherplatz frei und versuch es noch einmal.
storage.blocked: Dieser Browser blockiert das Speichern. Dein Fortschritt geht deshalb verloren, wenn du ihn schließt.
storage.damaged: Ein Teil deines Fortschritts ist beschädigt
storage.damaged-text: Du kannst mit allem weitermachen, was noch lesbar ist, oder neu anfangen. Es wurde nichts gelöscht.
storage.keep: Lesbares behalten
storage.reset-keep-route: Zurücksetzen, Sprachen behalten
storage.reset-all: Alles zurücksetzen
storage.newer: Dein Fortschritt wurde mit einer neueren Version der App gespeichert. Aktualisiere die App, um weiterzumachen. Es wurde nichts geändert.

error.title: Etwas ist schiefgelaufen
error.text: Dein gespeicherter Fortschritt bleibt erhalten.
error.not-found: Diese Seite gibt es nicht.
error.pack: Diese Sprache konnte nicht geladen werden.
