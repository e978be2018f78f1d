action.continue: Continuă
action.back: Înapoi
action.close: Închide
action.cancel: Anulează
action.retry: Reîncearcă
action.skip: Omite
action.start: Începe
action.listen: Ascultă
action.listen-slowly: Ascultă mai rar
action.clear-search: Șterge căutarea
action.home: Înapoi la parcurs
state.loading: Se încarcă…
state.no-results: Niciun rezultat. Încearcă să scrii altfel.

role.subject: Subiect
role.verb: Verb
role.object: Complement
role.complement: Nume predicativ
role.time: Timp
role.place: Loc
role.receiver: Destinatar
role.topic: Temă
role.experiencer: Persoana vizată
role.manner: Mod sau cauză
role.link: Legătură
role.other: Altele

context.by: vorbește {{who}}
context.to: către {{who}}
context.about: despre {{who}}
context.female: "{{name}} (f.)"
context.male: "{{name}} (m.)"
context.a-man: un bărbat
context.a-woman: o femeie
context.men: niște bărbați
context.women: niște femei
context.a-group: un grup
context.familiar: familiar
context.polite: politicos
context.inclusive: „noi” îl include pe interlocutor
context.exclusive: „noi” fără interlocutor

gloss.here: "{{literal}}, aici: {{sense}}"
why.now.first: Aici această parte stă la început.
why.now.last: Aici această parte stă la sfârșit.
why.now.after: Aici această parte stă după {{phrase}}.
why.usual.first: De obicei stă la început.
why.usual.last: De obicei stă la sfârșit.
why.usual.after: De obicei stă după {{phrase}}.

route.title: Transformă cuvintele în propoziții
route.source: Vorbesc
route.target: Învăț
route.search: Caută o limbă
route.same: Alege două limbi diferite ca să continui.

level.title: De unde vrei să începi?
level.skipping: Nivelurile anterioare sunt marcate ca omise. Le poți parcurge oricând.
level.start: Începe de la {{level}}
level.A1.name: Începător
level.A1.can: Pot spune lucruri simple despre mine și despre viața de zi cu zi.
level.A2.name: Elementar
level.A2.can: Pot să vorbesc despre trecut, să fac planuri și să dau explicații.
level.B1.name: Intermediar
level.B1.can: Pot să leg idei, să pun condiții și să relatez ce spun alții.
level.B2.name: Intermediar avansat
level.B2.can: Pot să fac ipoteze, să exprim regrete și să argumentez.
level.C1.name: Avansat
level.C1.can: Pot să subliniez o idee, să nuanțez o afirmație și să negociez.
level.C2.name: Expert
level.C2.can: Pot folosi ironia, tactul și stilul oficial sau literar.

placement.offer: Nu știi sigur? Încearcă cinci propoziții
placement.pass: Nu știu
placement.result: Îți recomandăm să începi de la {{level}}
placement.score: "Răspunsuri corecte: {{right}} din {{total}}"
placement.other: Alege alt nivel

path.power: Putere de exprimare
path.due: de repetat
path.growing: "Structuri în lucru: {{number}}"
path.level-share: "Structuri {{level}} stăpânite: {{done}} din {{total}}"
path.resume: Continuă · pasul {{step}} din {{total}}
path.free-units: Primele trei lecții A1 sunt gratuite.
path.show-free: Arată-le
path.change-route: Schimbă limbile

status.locked: Blocată
status.premium: Premium
status.available: Disponibilă
status.in-progress: În curs
status.completed: Terminată
status.skipped: Omisă

unit.locked: Termină lecția anterioară ca să o deblochezi pe aceasta.
unit.leave: Salvează și ieși
unit.progress: Progres
unit.review: Recapitularea lecției
unit.complete: Ai terminat lecția!
unit.level-complete: Ai terminat nivelul {{level}}!
unit.accuracy: Precizie
unit.sentences: Propoziții
unit.words: Cuvinte
unit.learned: Ce ai exersat
unit.almost: Mai ai puțin
unit.almost-why: Ai nevoie de {{needed}} ca să termini lecția. Încă o recapitulare te ajută să fixezi totul.
unit.review-again: Mai repetă o dată

match.title: Potrivește cuvintele
match.right: Se potrivesc.
match.wrong: Acestea două nu se potrivesc.

pattern.title: Structură nouă
pattern.shape: Cum se construiește
pattern.example: Exemplu

build.title: Construiește propoziția
build.answer: Răspunsul tău
build.bank: Cartonașe
build.check: Verifică
build.hint: Indiciu
build.hint-step: Indiciul {{step}} din 3
build.hint-role: "Urmează: {{role}}"
build.hint-placed: Următorul cartonaș este {{word}}.
build.hint-done: Nu lipsește nimic. Verifică răspunsul.
build.hint-extra: Propoziția se termină înainte de {{word}}.
build.right: Corect!
build.wrong: Nu chiar
build.wrong-at: Uită-te la poziția {{position}}.
build.missing: Mai lipsește ceva.
build.tries: "Încercări rămase: {{number}}"
build.solution: Iată soluția
build.placed: Ai pus {{word}}.
build.removed: Ai scos {{word}}.
build.insert: Inserează înainte de {{word}}
build.tip: Ține apăsat un cartonaș ca să-i vezi sensul. Atinge între două cartonașe ca să inserezi unul acolo.
build.object: Am răspuns corect
build.objected: Am notat. Răspunsul nu contează ca greșeală și îl găsești în Setări.

type.title: Scrie propoziția
type.by-reading: O poți scrie și cu litere latine.
type.show-tiles: Arată cartonașele
type.accents: "Atenție la ortografie: {{word}}"
type.other-form: "{{typed}} este altă formă. Uită-te la diacritice."
type.other-word: Propoziția folosește alt cuvânt decât {{typed}}, așa că răspunsul nu a fost evaluat. Încearcă din nou sau afișează cartonașele.

listen.title: Construiește ce auzi
listen.cannot: Nu pot asculta acum

find.title: "Atinge această parte: {{role}}"

xray.button: Radiografie
xray.title: Radiografia propoziției
xray.meaning: Sens
xray.why: De ce aici
xray.unsaid: Bine de știut
xray.also: Alte variante corecte
xray.more: Mai mult
xray.clause.main: Propoziție principală
xray.clause.adverbial: Propoziție subordonată
xray.clause.relative: Propoziție atributivă

word.form: Forma din dicționar
word.sentences: Propoziții cu acest cuvânt

correct.title: Atinge greșeala
correct.choose: Alege varianta corectă
correct.not-here: Partea aceasta e corectă. Mai caută.

story.title: Poveste
story.tip: Atinge o propoziție pentru traducere și radiografie.
story.question: Întrebarea {{number}} din {{total}}
story.translate: Arată traducerea
story.reread: Recitește povestea

speak.title: Spune cu voce tare
speak.record: Înregistrează
speak.stop: Oprește
speak.play: Redă
speak.recording: Se înregistrează… cel mult 15 secunde
speak.private: Înregistrarea rămâne pe acest dispozitiv și se șterge când ieși din aplicație.
speak.reason: Cu microfonul poți să înregistrezi o propoziție și să te asculți. Înregistrările nu părăsesc niciodată dispozitivul.
speak.denied: Microfonul este dezactivat
speak.open-settings: Deschide setările
speak.browser-steps: Permite accesul la microfon în setările browserului pentru acest site, apoi încearcă din nou.
speak.failed: Înregistrarea nu a reușit. Încearcă din nou.
speak.no-voice: Dispozitivul nu are o voce pentru această limbă. Poți adăuga una din setările de transformare a textului în vorbire.

review.title: Repetare
review.empty: "Nimic de repetat acum. Următoarea repetare: {{time}}"
review.none-yet: Încă nu ai nimic de repetat. Ce înveți în lecții revine aici.
review.weakest: Exersează structurile mai puțin știute
review.done: Ai terminat repetarea!
review.remaining: "Mai ai de repetat: {{number}}"
review.more: Mai departe

words.title: Cuvinte
words.search: Caută cuvinte
words.empty: Aici se vor aduna cuvintele pe care le înveți.
words.first-unit: Începe prima lecție
words.strength: "Memorare: {{box}} din 5"
words.due-now: De repetat acum
words.due: "Următoarea repetare: {{date}}"

patterns.title: Structuri
patterns.search: Caută structuri
patterns.practice: Exersează
patterns.mastered: Stăpânită
patterns.growing: În lucru
patterns.new: Neîncepută

progress.title: Progres
progress.power-how: Stăpânești o structură după ce ți-ai amintit toate cele cinci propoziții ale ei pe parcursul mai multor zile. Nivelurile superioare aduc mai multă putere.
progress.mastered: Structuri stăpânite
progress.units: Lecții terminate
progress.of: "{{done}} din {{total}}"
progress.days: Ultimele 30 de zile
progress.streak_one: "{{count}} zi la rând"
progress.streak_few: "{{count}} zile la rând"
progress.streak_other: "{{count}} de zile la rând"
progress.studied: "Zile de exersare: {{number}}"

paywall.title: Deblochează tot cursul
paywall.levels: Toate lecțiile, de la A1 la C2
paywall.routes: Toate limbile, în orice direcție
paywall.offline: Fără internet, fără reclame, fără cont
paywall.plan: Premium, anual
paywall.price: "{{price}} pe an"
paywall.trial_one: Gratuit {{count}} zi, apoi {{price}} pe an.
paywall.trial_few: Gratuit {{count}} zile, apoi {{price}} pe an.
paywall.trial_other: Gratuit {{count}} de zile, apoi {{price}} pe an.
paywall.renewal: Abonamentul se reînnoiește anual până când îl anulezi. Ca să eviți plata, anulează-l din contul magazinului cu cel puțin 24 de ore înainte de încheierea anului de abonament sau a perioadei de probă.
paywall.unavailable: Preț indisponibil
paywall.buy: Cumpără
paywall.restore: Restabilește achiziția
paywall.manage: Gestionează abonamentul
paywall.nothing: Nu s-a găsit niciun abonament activ
paywall.pending: Achiziția așteaptă aprobarea. Premium se activează imediat ce magazinul o confirmă.
paywall.failed: Magazinul nu a putut finaliza operațiunea.
paywall.active: Premium este activ
paywall.privacy: Politica de confidențialitate
paywall.terms: Condiții de utilizare

settings.title: Setări
settings.routes: Limbile tale
settings.routes-note: Fiecare pereche de limbi are progresul ei.
settings.add-route: Adaugă limbi
settings.level: Nivel de pornire
settings.theme: Temă
settings.theme.light: Luminoasă
settings.theme.dark: Întunecată
settings.theme.colourful: Colorată
settings.learning: Învățare
settings.speaking: Exerciții de vorbire
settings.readings: Pronunția deasupra cuvintelor
settings.typing: Scrie propozițiile bine știute la Repetare
settings.listening: Exerciții de ascultare la Repetare
settings.tile-speech: Pronunță cartonașul la atingere
settings.rate: Viteza vorbirii
settings.slower: Mai rar
settings.faster: Mai repede
settings.data: Datele tale
settings.reset: Resetează progresul
settings.reset-ask: Resetezi progresul pentru aceste limbi?
settings.reset-note: Lecțiile, repetările și cuvintele lor vor fi șterse. Acțiunea nu poate fi anulată.

objections.title: Răspunsuri pe care le consideri corecte
objections.note: Rămân pe acest dispozitiv dacă nu le exporți.
objections.export: Exportă lista
objections.clear: Golește lista

backup.export: Exportă o copie de rezervă
backup.import: Importă o copie de rezervă
backup.anki: Exportă propoziții pentru Anki
backup.ask: Înlocuiești progresul cu această copie de rezervă?
backup.made: Salvată pe {{date}}
backup.summary: "Lecții terminate: {{units}} · Elemente de repetat: {{items}}"
backup.warning: Tot progresul de pe acest dispozitiv va fi înlocuit. Copia de rezervă nu include Premium.
backup.confirm: Înlocuiește
backup.done: Copia de rezervă a fost importată.
backup.cut-off: Copia de rezervă este incompletă sau deteriorată. Nu s-a modificat nimic.
backup.foreign: Fișierul nu este o copie de rezervă a acestei aplicații. Nu s-a modificat nimic.
backup.newer: Copia de rezervă provine dintr-o versiune mai nouă. Actualizează mai întâi aplicația. Nu s-a modificat nimic.
backup.too-large: Fișierul are peste 20 MB, deci nu poate fi o copie de rezervă. Nu s-a modificat nimic.
backup.failed: Fișierul nu a putut fi deschis sau salvat.

about.title: Despre
about.version: Versiunea {{version}}
about.privacy: Confidențialitate
about.privacy-text: Nu există cont, reclame sau statistici de utilizare. Progresul și înregistrările rămân pe acest dispozitiv și nu ajung în copiile din cloud. Ca să-ți muți progresul, exportă o copie de rezervă din Setări.
about.course: Cum a fost creat cursul
about.course-text: Cursul a fost scris și revizuit de modele lingvistice de inteligență artificială. Nu l-a revizuit niciun vorbitor nativ, așa că poate conține greșeli.
about.checked: Cât a fost verificată fiecare limbă
about.reviews: "Revizuiri independente făcute de modele: {{number}}"
about.blind-solve: Un alt model a rezolvat un eșantion de exerciții fără să vadă răspunsurile.
about.spelled: Ortografia a fost verificată cu un dicționar.
about.not-spelled: Nu a existat un dicționar de încredere pentru verificarea ortografiei.
about.least-checked: "Limbile cel mai puțin verificate: {{languages}}"
about.licences: Licențe
about.licences-text: Textul cursului aparține aplicației. Aplicația folosește aceste componente cu sursă deschisă.

storage.save-failed: Progresul nu a putut fi salvat. Eliberează spațiu, apoi încearcă din nou.
storage.blocked: Browserul blochează stocarea, așa că progresul se va pierde când îl închizi.
storage.damaged: O parte din progresul salvat este deteriorată
storage.damaged-text: Poți continua cu tot ce se mai poate citi sau poți începe de la capăt. Nu s-a șters nimic.
storage.keep: Păstrează ce se poate citi
storage.reset-keep-route: Resetează, dar păstrează limbile
storage.reset-all: Resetează tot
storage.newer: Progresul a fost salvat de o versiune mai nouă a aplicației. Actualizează aplicația ca să continui. Nu s-a modificat nimic.

error.title: Ceva nu a mers bine
error.text: Progresul salvat este în siguranță.
error.not-found: Această pagină nu există.
error.pack: Această limbă nu a putut fi încărcată.
