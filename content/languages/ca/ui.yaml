action.continue: Continua
action.back: Enrere
action.close: Tanca
action.cancel: Cancel·la
action.retry: Reintenta
action.skip: Omet
action.start: Comença
action.listen: Escolta
action.listen-slowly: Escolta a poc a poc
action.clear-search: Esborra la cerca
action.home: Torna al camí
state.loading: S'està carregant…
state.no-results: No s'ha trobat res. Prova d'escriure-ho d'una altra manera.

role.subject: Subjecte
role.verb: Verb
role.object: Objecte
role.complement: Atribut
role.time: Temps
role.place: Lloc
role.receiver: Destinatari
role.topic: Tema
role.experiencer: Persona afectada
role.manner: Com o per què
role.link: Enllaç
role.other: Altres

context.by: "parla: {{who}}"
context.to: a {{who}}
context.about: sobre {{who}}
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: un home
context.a-woman: una dona
context.men: uns homes
context.women: unes dones
context.a-group: un grup
context.familiar: informal
context.polite: formal
context.inclusive: «nosaltres» amb l'oient
context.exclusive: «nosaltres» sense l'oient

gloss.here: "{{literal}}; aquí: {{sense}}"
why.now.first: Aquí aquesta part va al principi.
why.now.last: Aquí aquesta part va al final.
why.now.after: Aquí aquesta part va després de {{phrase}}.
why.usual.first: És més habitual que vagi al principi.
why.usual.last: És més habitual que vagi al final.
why.usual.after: És més habitual que vagi després de {{phrase}}.

route.title: Converteix paraules en frases
route.source: Parlo
route.target: Aprenc
route.search: Cerca llengües
route.same: Tria dues llengües diferents per continuar.

level.title: Per on vols començar?
level.skipping: Els nivells anteriors es marquen com a omesos. Igualment els podràs fer.
level.start: Comença al nivell {{level}}
level.A1.name: Inicial
level.A1.can: Sé dir coses senzilles sobre mi i la vida de cada dia.
level.A2.name: Bàsic
level.A2.can: Sé parlar del passat, fer plans i donar motius.
level.B1.name: Intermedi
level.B1.can: Sé enllaçar idees, posar condicions i explicar què diuen els altres.
level.B2.name: Intermedi alt
level.B2.can: Sé fer hipòtesis, expressar penediment i argumentar.
level.C1.name: Avançat
level.C1.can: Sé remarcar una idea, matisar una afirmació i negociar.
level.C2.name: Superior
level.C2.can: Sé fer servir la ironia, el tacte i l'estil formal o literari.

placement.offer: Tens dubtes? Prova cinc frases
placement.pass: No ho sé
placement.result: Et recomanem començar al nivell {{level}}
placement.score: "Encerts: {{right}} de {{total}}"
placement.other: Tria un altre nivell

path.power: Poder de fer frases
path.due: per repassar
path.growing: "Estructures en curs: {{number}}"
path.level-share: "Estructures dominades del nivell {{level}}: {{done}} de {{total}}"
path.resume: Continua · pas {{step}} de {{total}}
path.free-units: Les tres primeres unitats del nivell A1 són gratuïtes.
path.show-free: Mostra-les
path.change-route: Canvia de llengües

status.locked: Bloquejada
status.premium: Premium
status.available: Disponible
status.in-progress: En curs
status.completed: Completada
status.skipped: Omesa

unit.locked: Acaba la unitat anterior per obrir aquesta.
unit.leave: Desa i surt
unit.progress: Progrés
unit.review: Repàs de la unitat
unit.complete: Unitat completada!
unit.level-complete: Nivell {{level}} completat!
unit.accuracy: Encerts
unit.sentences: Frases
unit.words: Paraules
unit.learned: Què has practicat
unit.almost: Ja gairebé ho tens
unit.almost-why: Et cal un {{needed}} per completar la unitat. Un altre repàs t'ajudarà a consolidar-la.
unit.review-again: Torna a repassar

match.title: Aparella les paraules
match.right: Fan parella.
match.wrong: Aquestes dues no fan parella.

pattern.title: Estructura nova
pattern.shape: Com es construeix
pattern.example: Exemple

build.title: Construeix la frase
build.answer: La teva resposta
build.bank: Fitxes
build.check: Comprova
build.hint: Pista
build.hint-step: Pista {{step}} de 3
build.hint-role: "Ara ve: {{role}}"
build.hint-placed: La fitxa següent és {{word}}.
build.hint-done: No hi falta res. Comprova la resposta.
build.hint-extra: La frase s'acaba abans de {{word}}.
build.right: Correcte!
build.wrong: No ben bé
build.wrong-at: Fixa't en la posició {{position}}.
build.missing: Encara hi falta alguna cosa.
build.tries: "Intents restants: {{number}}"
build.solution: Aquí tens la solució
build.placed: Has posat {{word}}.
build.removed: Has tret {{word}}.
build.insert: Insereix davant de {{word}}
build.tip: Mantén premuda una fitxa per veure què vol dir. Toca entre dues fitxes per inserir-n'hi una.
build.object: La meva resposta era correcta
build.objected: Anotat. Aquesta resposta no comptarà com a error, i la trobaràs a Configuració.

type.title: Escriu la frase
type.by-reading: També la pots escriure en alfabet llatí.
type.show-tiles: Mostra les fitxes
type.accents: "Compte amb l'ortografia: {{word}}"
type.other-form: "{{typed}} és una altra forma. Fixa't en els signes de les lletres."
type.other-word: Aquesta frase fa servir una altra paraula en lloc de {{typed}}, i per això la resposta no s'ha avaluat. Torna-ho a provar o mostra les fitxes.

listen.title: Construeix el que sents
listen.cannot: Ara no puc escoltar

find.title: "Toca aquesta part: {{role}}"

xray.button: Raigs X
xray.title: Radiografia de la frase
xray.meaning: Significat
xray.why: Per què va aquí
xray.unsaid: Convé saber-ho
xray.also: També és correcte
xray.more: Mostra'n més
xray.clause.main: Oració principal
xray.clause.adverbial: Oració subordinada
xray.clause.relative: Oració de relatiu

word.form: Forma de diccionari
word.sentences: Frases amb aquesta paraula

correct.title: Toca l'error
correct.choose: Tria què hi ha d'anar
correct.not-here: Aquesta part està bé. Torna-ho a mirar.

story.title: Història
story.tip: Toca una frase per veure'n la traducció i la radiografia.
story.question: Pregunta {{number}} de {{total}}
story.translate: Mostra la traducció
story.reread: Torna a llegir la història

speak.title: Digues-ho en veu alta
speak.record: Grava
speak.stop: Atura
speak.play: Reprodueix
speak.recording: S'està gravant… màxim 15 segons
speak.private: La gravació es queda en aquest dispositiu i s'esborra quan surts de l'aplicació.
speak.reason: El micròfon et permet gravar una frase i escoltar-te. Les gravacions no surten mai del dispositiu.
speak.denied: El micròfon està desactivat
speak.open-settings: Obre la configuració
speak.browser-steps: Permet l'ús del micròfon per a aquest lloc a la configuració del navegador i torna-ho a provar.
speak.failed: No s'ha pogut gravar. Torna-ho a provar.
speak.no-voice: Aquest dispositiu no té cap veu per a aquesta llengua. En pots afegir una a la configuració de síntesi de veu.

review.title: Repàs
review.empty: "No hi ha res pendent. Pròxim repàs: {{time}}"
review.none-yet: Encara no hi ha res per repassar. El que aprenguis a les unitats tornarà a sortir aquí.
review.weakest: Practica les estructures que et costen més
review.done: Repàs acabat!
review.remaining: "Encara pendents: {{number}}"
review.more: Continua

words.title: Paraules
words.search: Cerca paraules
words.empty: Aquí s'aniran aplegant les paraules que aprenguis.
words.first-unit: Comença la primera unitat
words.strength: Domini {{box}} de 5
words.due-now: Toca repassar-la
words.due: "Pròxim repàs: {{date}}"

patterns.title: Estructures
patterns.search: Cerca estructures
patterns.practice: Practica-la
patterns.mastered: Dominada
patterns.growing: En curs
patterns.new: Per començar

progress.title: Progrés
progress.power-how: Domines una estructura quan n'has recordat les cinc frases al llarg d'uns quants dies. Els nivells més alts sumen més poder.
progress.mastered: Estructures dominades
progress.units: Unitats completades
progress.of: "{{done}} de {{total}}"
progress.days: Últims 30 dies
progress.streak_one: Ratxa d'un dia
progress.streak_other: "{{count}} dies seguits"
progress.studied: "Dies de pràctica: {{number}}"

paywall.title: Obre tot el curs
paywall.levels: Totes les unitats, del nivell A1 al C2
paywall.routes: Totes les llengües, en qualsevol sentit
paywall.offline: Sense connexió, sense anuncis i sense compte
paywall.plan: Premium anual
paywall.price: "{{price}} l'any"
paywall.trial_one: "{{count}} dia gratis; després, {{price}} l'any."
paywall.trial_other: "{{count}} dies gratis; després, {{price}} l'any."
paywall.renewal: La subscripció es renova cada any fins que la cancel·lis. Per evitar el càrrec, cancel·la-la al teu compte de la botiga almenys 24 hores abans que s'acabi l'any o el període de prova.
paywall.unavailable: Preu no disponible
paywall.buy: Compra
paywall.restore: Restaura la compra
paywall.manage: Gestiona la subscripció
paywall.nothing: No s'ha trobat cap subscripció activa
paywall.pending: La compra està pendent d'aprovació. Premium s'activarà tan bon punt la botiga la confirmi.
paywall.failed: La botiga no ha pogut completar l'operació.
paywall.active: Tens Premium activat
paywall.privacy: Política de privadesa
paywall.terms: Condicions d'ús

settings.title: Configuració
settings.routes: Les teves llengües
settings.routes-note: Cada parell de llengües té el seu propi progrés.
settings.add-route: Afegeix llengües
settings.level: Nivell inicial
settings.theme: Tema
settings.theme.light: Clar
settings.theme.dark: Fosc
settings.theme.colourful: De colors
settings.learning: Aprenentatge
settings.speaking: Activitats orals
settings.readings: Pronunciació sobre les paraules
settings.typing: Escriu al repàs les frases que ja saps bé
settings.listening: Exercicis d'escolta al repàs
settings.tile-speech: Pronuncia les fitxes en tocar-les
settings.rate: Velocitat de la veu
settings.slower: Més lenta
settings.faster: Més ràpida
settings.data: Les teves dades
settings.reset: Reinicia el progrés
settings.reset-ask: Vols reiniciar el progrés d'aquestes llengües?
settings.reset-note: Se n'esborraran les unitats, els repassos i les paraules. No es pot desfer.

objections.title: Respostes que consideres correctes
objections.note: Es queden en aquest dispositiu, tret que les exportis.
objections.export: Exporta la llista
objections.clear: Buida la llista

backup.export: Exporta una còpia de seguretat
backup.import: Importa una còpia de seguretat
backup.anki: Exporta les frases per a Anki
backup.ask: Vols substituir el teu progrés per aquesta còpia?
backup.made: "Data de la còpia: {{date}}"
backup.summary: "Unitats completades: {{units}} · Elements de repàs: {{items}}"
backup.warning: Se substituirà tot el progrés d'aquest dispositiu. La còpia no inclou Premium.
backup.confirm: Substitueix
backup.done: S'ha importat la còpia.
backup.cut-off: Aquesta còpia és incompleta o està malmesa. No s'ha canviat res.
backup.foreign: Aquest fitxer no és una còpia de seguretat d'aquesta aplicació. No s'ha canviat res.
backup.newer: Aquesta còpia és d'una versió més nova. Primer actualitza l'aplicació. No s'ha canviat res.
backup.too-large: Aquest fitxer ocupa més de 20 MB i no pot ser una còpia de seguretat. No s'ha canviat res.
backup.failed: No s'ha pogut obrir o desar el fitxer.

about.title: Informació
about.version: Versió {{version}}
about.privacy: Privadesa
about.privacy-text: No hi ha comptes, publicitat ni anàlisi d'ús. El progrés i les gravacions es queden en aquest dispositiu i no es copien al núvol. Per traslladar el progrés, exporta'n una còpia des de Configuració.
about.course: Com s'ha fet el curs
about.course-text: El curs l'han escrit i revisat models de llenguatge d'intel·ligència artificial. No l'ha revisat cap parlant nadiu, i per tant pot contenir errors.
about.checked: Fins a quin punt s'ha comprovat cada llengua
about.reviews: "Revisions de models independents: {{number}}"
about.blind-solve: Un altre model n'ha resolt una mostra d'exercicis sense veure les respostes.
about.spelled: Se n'ha comprovat l'ortografia amb un diccionari.
about.not-spelled: No hi havia cap diccionari fiable per comprovar-ne l'ortografia.
about.least-checked: "Aquestes són les llengües menys comprovades: {{languages}}"
about.licences: Llicències
about.licences-text: El text del curs és propi de l'aplicació. L'aplicació s'ha fet amb aquests projectes de codi obert.

storage.save-failed: No s'ha pogut desar el progrés. Allibera espai i torna-ho a provar.
storage.blocked: Aquest navegador bloqueja l'emmagatzematge, i perdràs el progrés quan el tanquis.
storage.damaged: Una part del progrés desat està malmesa
storage.damaged-text: Pots continuar amb tot el que encara es pot llegir o tornar a començar. No s'ha esborrat res.
storage.keep: Conserva el que es pot llegir
storage.reset-keep-route: Reinicia, però conserva les llengües
storage.reset-all: Reinicia-ho tot
storage.newer: El progrés s'ha desat amb una versió més nova de l'aplicació. Actualitza-la per continuar. No s'ha canviat res.

error.title: Alguna cosa ha anat malament
error.text: El progrés desat no s'ha perdut.
error.not-found: Aquesta pàgina no existeix.
error.pack: No s'ha pogut carregar aquesta llengua.
