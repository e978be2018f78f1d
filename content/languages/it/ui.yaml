action.continue: Continua
action.back: Indietro
action.close: Chiudi
action.cancel: Annulla
action.retry: Riprova
action.skip: Salta
action.start: Inizia
action.listen: Ascolta
action.listen-slowly: Ascolto lento
action.clear-search: Cancella ricerca
action.home: Torna al percorso
state.loading: Caricamento…
state.no-results: Nessun risultato. Prova a scriverlo in un altro modo.

role.subject: Soggetto
role.verb: Verbo
role.object: Oggetto
role.complement: Predicativo
role.time: Tempo
role.place: Luogo
role.receiver: Destinatario
role.topic: Tema
role.experiencer: Persona interessata
role.manner: Modo o causa
role.link: Connettivo
role.other: Altro

context.by: parla {{who}}
context.to: "a chi: {{who}}"
context.about: "di chi: {{who}}"
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: un uomo
context.a-woman: una donna
context.men: alcuni uomini
context.women: alcune donne
context.a-group: un gruppo
context.familiar: informale
context.polite: formale
context.inclusive: «noi» comprende chi ascolta
context.exclusive: «noi» esclude chi ascolta

gloss.here: "{{literal}}, qui: {{sense}}"
why.now.first: Qui questa parte sta all'inizio.
why.now.last: Qui questa parte sta alla fine.
why.now.after: Qui questa parte viene dopo {{phrase}}.
why.usual.first: Più spesso sta all'inizio.
why.usual.last: Più spesso sta alla fine.
why.usual.after: Più spesso viene dopo {{phrase}}.

route.title: Trasforma le parole in frasi
route.source: Parlo
route.target: Sto imparando
route.search: Cerca una lingua
route.same: Scegli due lingue diverse per continuare.

level.title: Da dove vuoi cominciare?
level.skipping: I livelli precedenti risulteranno saltati. Potrai farli comunque.
level.start: Inizia da {{level}}
level.A1.name: Principiante
level.A1.can: So dire cose semplici su di me e sulla vita quotidiana.
level.A2.name: Elementare
level.A2.can: So parlare del passato, fare progetti e dare spiegazioni.
level.B1.name: Intermedio
level.B1.can: So collegare le idee, porre condizioni e riferire le parole degli altri.
level.B2.name: Intermedio superiore
level.B2.can: So fare ipotesi, esprimere rimpianti e argomentare.
level.C1.name: Avanzato
level.C1.can: So dare risalto a un punto, sfumare un'affermazione e negoziare.
level.C2.name: Padronanza
level.C2.can: So usare l'ironia, il tatto e lo stile formale o letterario.

placement.offer: Hai dubbi? Prova cinque frasi
placement.pass: Non lo so
placement.result: Ti consigliamo di iniziare dal livello {{level}}
placement.score: "Risposte esatte: {{right}} su {{total}}"
placement.other: Scegli un altro livello

path.power: Padronanza delle frasi
path.due: da ripassare
path.growing: "Strutture da consolidare: {{number}}"
path.level-share: "Strutture {{level}} acquisite: {{done}} su {{total}}"
path.resume: Continua · passo {{step}} di {{total}}
path.free-units: Le prime tre unità del livello A1 sono gratuite.
path.show-free: Mostrale
path.change-route: Cambia lingue

status.locked: Bloccata
status.premium: Premium
status.available: Disponibile
status.in-progress: In corso
status.completed: Completata
status.skipped: Saltata

unit.locked: Completa l'unità precedente per sbloccare questa.
unit.leave: Salva ed esci
unit.progress: Avanzamento
unit.review: Ripasso dell'unità
unit.complete: Unità completata!
unit.level-complete: Livello {{level}} completato!
unit.accuracy: Precisione
unit.sentences: Frasi
unit.words: Parole
unit.learned: Che cosa hai studiato
unit.almost: Ci sei quasi
unit.almost-why: Per completare l'unità serve un punteggio pari a {{needed}}. Un altro ripasso ti aiuterà a fissare tutto.
unit.review-again: Ripassa ancora

match.title: Abbina le parole
match.right: Abbinate.
match.wrong: Queste due non vanno insieme.

pattern.title: Nuova struttura
pattern.shape: Come si costruisce
pattern.example: Esempio

build.title: Componi la frase
build.answer: La tua risposta
build.bank: Tessere
build.check: Verifica
build.hint: Aiuto
build.hint-step: Aiuto {{step}} di 3
build.hint-role: "Ora viene: {{role}}"
build.hint-placed: La prossima tessera è {{word}}.
build.hint-done: Non manca niente. Verifica la risposta.
build.hint-extra: La frase finisce prima di {{word}}.
build.right: Esatto!
build.wrong: Non proprio
build.wrong-at: Guarda la posizione {{position}}.
build.missing: Manca ancora qualcosa.
build.tries: "Tentativi rimasti: {{number}}"
build.solution: Ecco la soluzione
build.placed: Hai inserito {{word}}.
build.removed: Hai tolto {{word}}.
build.insert: Inserisci prima di {{word}}
build.tip: Tieni premuta una tessera per vederne il significato. Tocca tra due tessere per inserirne un'altra.
build.object: La mia risposta era giusta
build.objected: Annotato. Questa risposta non conta come errore e la trovi nelle Impostazioni.

type.title: Scrivi la frase
type.by-reading: Puoi scriverla anche in caratteri latini.
type.show-tiles: Mostra tessere
type.accents: "Attenzione a come si scrive: {{word}}"
type.other-form: "{{typed}} è un'altra forma. Guarda i segni sulle lettere."
type.other-word: Questa frase usa una parola diversa da {{typed}}, quindi la risposta non è stata valutata. Riprova o mostra le tessere.

listen.title: Componi ciò che senti
listen.cannot: Ora non posso ascoltare

find.title: "Tocca questa parte: {{role}}"

xray.button: Raggi X
xray.title: La frase ai raggi X
xray.meaning: Significato
xray.why: Perché qui
xray.unsaid: Da sapere
xray.also: Va bene anche
xray.more: Mostra altro
xray.clause.main: Frase principale
xray.clause.adverbial: Frase subordinata
xray.clause.relative: Frase relativa

word.form: Forma base
word.sentences: Frasi con questa parola

correct.title: Tocca l'errore
correct.choose: Scegli la forma giusta
correct.not-here: Questa parte va bene. Guarda meglio.

story.title: Storia
story.tip: Tocca una frase per tradurla e vederla ai raggi X.
story.question: Domanda {{number}} di {{total}}
story.translate: Mostra traduzione
story.reread: Rileggi la storia

speak.title: Ripeti ad alta voce
speak.record: Registra
speak.stop: Stop
speak.play: Riascolta
speak.recording: Registrazione… massimo 15 secondi
speak.private: La registrazione resta su questo dispositivo e viene eliminata quando esci dall'app.
speak.reason: Il microfono serve per registrare una frase e riascoltarti. Le registrazioni non lasciano mai il tuo dispositivo.
speak.denied: Il microfono è disattivato
speak.open-settings: Apri impostazioni
speak.browser-steps: Consenti l'uso del microfono per questo sito nelle impostazioni del browser, poi riprova.
speak.failed: Registrazione non riuscita. Riprova.
speak.no-voice: Questo dispositivo non ha una voce per questa lingua. Puoi aggiungerne una nelle impostazioni della sintesi vocale.

review.title: Ripasso
review.empty: "Niente da ripassare. Prossimo ripasso: {{time}}"
review.none-yet: Ancora niente da ripassare. Qui ritroverai ciò che impari nelle unità.
review.weakest: Allenati sulle strutture che sai meno
review.done: Ripasso finito!
review.remaining: "Ancora da ripassare: {{number}}"
review.more: Vai avanti

words.title: Parole
words.search: Cerca parole
words.empty: Qui troverai le parole che impari.
words.first-unit: Inizia la prima unità
words.strength: Memorizzazione {{box}} su 5
words.due-now: Da ripassare
words.due: "Prossimo ripasso: {{date}}"

patterns.title: Strutture
patterns.search: Cerca strutture
patterns.practice: Esercitati
patterns.mastered: Acquisita
patterns.growing: Da consolidare
patterns.new: Da iniziare

progress.title: Progressi
progress.power-how: Una struttura è acquisita quando ne hai ricordato tutte e cinque le frasi nell'arco di più giorni. I livelli più alti valgono di più.
progress.mastered: Strutture acquisite
progress.units: Unità completate
progress.of: "{{done}} su {{total}}"
progress.days: Ultimi 30 giorni
progress.streak_one: "{{count}} giorno di fila"
progress.streak_other: "{{count}} giorni di fila"
progress.studied: "Giorni di studio: {{number}}"

paywall.title: Sblocca tutto il corso
paywall.levels: Tutte le unità, da A1 a C2
paywall.routes: Tutte le lingue, in ogni combinazione
paywall.offline: Offline, senza pubblicità e senza account
paywall.plan: Premium annuale
paywall.price: "{{price}} all'anno"
paywall.trial_one: Gratis per {{count}} giorno, poi {{price}} all'anno.
paywall.trial_other: Gratis per {{count}} giorni, poi {{price}} all'anno.
paywall.renewal: L'abbonamento si rinnova ogni anno finché non lo disdici. Per evitare l'addebito, disdicilo dal tuo account dello store almeno 24 ore prima della fine dell'anno di abbonamento o del periodo di prova.
paywall.unavailable: Prezzo non disponibile
paywall.buy: Acquista
paywall.restore: Ripristina acquisto
paywall.manage: Gestisci abbonamento
paywall.nothing: Nessun abbonamento attivo trovato
paywall.pending: L'acquisto è in attesa di approvazione. Premium si attiverà appena lo store lo conferma.
paywall.failed: Lo store non ha potuto completare l'operazione.
paywall.active: Premium è attivo
paywall.privacy: Informativa sulla privacy
paywall.terms: Condizioni d'uso

settings.title: Impostazioni
settings.routes: Le tue lingue
settings.routes-note: Ogni coppia di lingue ha i propri progressi.
settings.add-route: Aggiungi lingue
settings.level: Livello di partenza
settings.theme: Tema
settings.theme.light: Chiaro
settings.theme.dark: Scuro
settings.theme.colourful: Colorato
settings.learning: Studio
settings.speaking: Esercizi di pronuncia
settings.readings: Pronuncia sopra le parole
settings.typing: Nel ripasso, scrivi le frasi che sai bene
settings.listening: Esercizi di ascolto nel ripasso
settings.tile-speech: Leggi le tessere al tocco
settings.rate: Velocità della voce
settings.slower: Più lenta
settings.faster: Più veloce
settings.data: I tuoi dati
settings.reset: Azzera i progressi
settings.reset-ask: Vuoi azzerare i progressi per queste lingue?
settings.reset-note: Unità, ripassi e parole saranno cancellati. L'operazione non si può annullare.

objections.title: Risposte che ritieni giuste
objections.note: Restano su questo dispositivo, a meno che tu non le esporti.
objections.export: Esporta l'elenco
objections.clear: Svuota l'elenco

backup.export: Esporta un backup
backup.import: Importa un backup
backup.anki: Esporta le frasi per Anki
backup.ask: Vuoi sostituire i tuoi progressi con questo backup?
backup.made: Salvato in data {{date}}
backup.summary: "Unità completate: {{units}} · Elementi di ripasso: {{items}}"
backup.warning: Tutti i progressi su questo dispositivo saranno sostituiti. Il backup non include Premium.
backup.confirm: Sostituisci
backup.done: Backup importato.
backup.cut-off: Questo backup è incompleto o danneggiato. Non è stato modificato nulla.
backup.foreign: Questo file non è un backup di questa app. Non è stato modificato nulla.
backup.newer: Questo backup viene da una versione più recente. Prima aggiorna l'app. Non è stato modificato nulla.
backup.too-large: Questo file supera i 20 MB, quindi non può essere un backup. Non è stato modificato nulla.
backup.failed: Impossibile aprire o salvare il file.

about.title: Informazioni
about.version: Versione {{version}}
about.privacy: Privacy
about.privacy-text: Niente account, pubblicità o statistiche d'uso. Progressi e registrazioni restano su questo dispositivo e non finiscono nei backup sul cloud. Per trasferire i progressi, esporta un backup dalle Impostazioni.
about.course: Come è nato il corso
about.course-text: Il corso è stato scritto e rivisto da modelli linguistici di intelligenza artificiale. Nessun madrelingua lo ha controllato, quindi può contenere errori.
about.checked: Quanto è stata verificata ogni lingua
about.reviews: "Revisioni indipendenti da parte di modelli: {{number}}"
about.blind-solve: Un altro modello ha svolto un campione degli esercizi senza vedere le soluzioni.
about.spelled: L'ortografia è stata verificata con un dizionario.
about.not-spelled: Non c'era un dizionario affidabile per verificare l'ortografia.
about.least-checked: "Queste sono le lingue meno verificate: {{languages}}"
about.licences: Licenze
about.licences-text: I testi del corso sono originali. L'app è realizzata con questi progetti open source.

storage.save-failed: Impossibile salvare i progressi. Libera dello spazio e riprova.
storage.blocked: Questo browser blocca il salvataggio dei dati, quindi alla chiusura perderai i progressi.
storage.damaged: Una parte dei progressi salvati è danneggiata
storage.damaged-text: Puoi continuare con i dati ancora leggibili oppure ricominciare. Non è stato cancellato nulla.
storage.keep: Tieni i dati leggibili
storage.reset-keep-route: Azzera, ma tieni le mie lingue
storage.reset-all: Azzera tutto
storage.newer: I tuoi progressi sono stati salvati da una versione più recente dell'app. Aggiornala per continuare. Non è stato modificato nulla.

error.title: Qualcosa è andato storto
error.text: I progressi salvati sono al sicuro.
error.not-found: Questa pagina non esiste.
error.pack: Impossibile caricare questa lingua.
