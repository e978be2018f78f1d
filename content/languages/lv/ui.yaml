action.continue: Turpināt
action.back: Atpakaļ
action.close: Aizvērt
action.cancel: Atcelt
action.retry: Mēģināt vēlreiz
action.skip: Izlaist
action.start: Sākt
action.listen: Klausīties
action.listen-slowly: Klausīties lēnāk
action.clear-search: Notīrīt meklēšanu
action.home: Atpakaļ uz kursu
state.loading: Ielādē…
state.no-results: Nekas nav atrasts. Pamēģini uzrakstīt citādi.

role.subject: Teikuma priekšmets
role.verb: Izteicējs
role.object: Papildinātājs
role.complement: Izteicēja daļa
role.time: Laiks
role.place: Vieta
role.receiver: Saņēmējs
role.topic: Tēma
role.experiencer: Iesaistītā persona
role.manner: Kā vai kāpēc
role.link: Saistītājvārds
role.other: Cits

context.by: runā {{who}}
context.to: "klausās {{who}}"
context.about: "par ko: {{who}}"
context.female: "{{name}} (s.)"
context.male: "{{name}} (v.)"
context.a-man: vīrietis
context.a-woman: sieviete
context.men: vīrieši
context.women: sievietes
context.a-group: grupa
context.familiar: neformāli
context.polite: pieklājīgi
context.inclusive: „mēs” kopā ar klausītāju
context.exclusive: „mēs” bez klausītāja

gloss.here: "{{literal}}, šeit: {{sense}}"
why.now.first: Šeit šī daļa ir sākumā.
why.now.last: Šeit šī daļa ir beigās.
why.now.after: Šeit šī daļa ir aiz {{phrase}}.
why.usual.first: Biežāk tā ir sākumā.
why.usual.last: Biežāk tā ir beigās.
why.usual.after: Biežāk tā ir aiz {{phrase}}.

route.title: Pārvērt vārdus teikumos
route.source: Mana valoda
route.target: Es mācos
route.search: Meklēt valodu
route.same: Lai turpinātu, izvēlies divas dažādas valodas.

level.title: Ar ko vēlies sākt?
level.skipping: Iepriekšējie līmeņi tiks atzīmēti kā izlaisti. Tos joprojām varēsi apgūt.
level.start: Sākt ar {{level}}
level.A1.name: Iesācējs
level.A1.can: Protu pateikt vienkāršas lietas par sevi un ikdienu.
level.A2.name: Pamatlīmenis
level.A2.can: Protu runāt par pagātni, plānot un nosaukt iemeslus.
level.B1.name: Vidējais līmenis
level.B1.can: Protu saistīt domas, izvirzīt nosacījumus un atstāstīt citu teikto.
level.B2.name: Augstāks vidējais
level.B2.can: Protu izteikt pieņēmumus un nožēlu, pamatot viedokli.
level.C1.name: Augsts līmenis
level.C1.can: Protu izcelt galveno, precizēt apgalvojumu un vest sarunas.
level.C2.name: Meistarība
level.C2.can: Protu izteikties ironiski, taktiski, lietišķi vai literāri.

placement.offer: Šaubies? Izmēģini piecus teikumus
placement.pass: Nezinu
placement.result: Iesakām sākt ar {{level}}
placement.score: "Pareizas atbildes: {{right}} no {{total}}"
placement.other: Izvēlēties citu līmeni

path.power: Teikumu veidošanas spēks
path.due: jāatkārto
path.growing: "Iesāktie modeļi: {{number}}"
path.level-share: "Apgūtie {{level}} modeļi: {{done}} no {{total}}"
path.resume: Turpināt · {{step}}. solis no {{total}}
path.free-units: Pirmās trīs A1 nodaļas ir bez maksas.
path.show-free: Parādīt
path.change-route: Mainīt valodas

status.locked: Slēgta
status.premium: Premium
status.available: Pieejama
status.in-progress: Iesākta
status.completed: Pabeigta
status.skipped: Izlaista

unit.locked: Lai atvērtu šo nodaļu, pabeidz iepriekšējo.
unit.leave: Saglabāt un iziet
unit.progress: Progress
unit.review: Nodaļas atkārtojums
unit.complete: Nodaļa pabeigta!
unit.level-complete: "{{level}} līmenis pabeigts!"
unit.accuracy: Precizitāte
unit.sentences: Teikumi
unit.words: Vārdi
unit.learned: Ko tu mācījies
unit.almost: Vēl mazliet
unit.almost-why: Lai pabeigtu šo nodaļu, vajag {{needed}}. Vēl viens atkārtojums palīdzēs visu nostiprināt.
unit.review-again: Atkārtot vēlreiz

match.title: Savieno vārdus
match.right: Pāris atrasts.
match.wrong: Šie vārdi nesader.

pattern.title: Jauns modelis
pattern.shape: Kā to veido
pattern.example: Piemērs

build.title: Saliec teikumu
build.answer: Tava atbilde
build.bank: Kartītes
build.check: Pārbaudīt
build.hint: Padoms
build.hint-step: "{{step}}. padoms no 3"
build.hint-role: "Tālāk seko: {{role}}"
build.hint-placed: Nākamā kartīte ir {{word}}.
build.hint-done: Nekā netrūkst. Pārbaudi atbildi.
build.hint-extra: Teikums beidzas pirms {{word}}.
build.right: Pareizi!
build.wrong: Ne gluži
build.wrong-at: Paskaties uz {{position}}. vietu.
build.missing: Vēl kaut kā trūkst.
build.tries: "Atlikušie mēģinājumi: {{number}}"
build.solution: Lūk, atrisinājums
build.placed: Ievietota kartīte {{word}}.
build.removed: Noņemta kartīte {{word}}.
build.insert: Ievietot pirms {{word}}
build.tip: Turi kartīti, lai redzētu tās nozīmi. Pieskaries starp divām kartītēm, lai tur ievietotu citu.
build.object: Mana atbilde bija pareiza
build.objected: Atzīmēts. Šī atbilde netiks uzskatīta par kļūdu, un to atradīsi iestatījumos.

type.title: Uzraksti teikumu
type.by-reading: Vari rakstīt arī ar latīņu burtiem.
type.show-tiles: Rādīt kartītes
type.accents: "Ievēro rakstību: {{word}}"
type.other-form: "{{typed}} ir cita forma. Pievērs uzmanību diakritiskajām zīmēm."
type.other-word: Šajā teikumā {{typed}} vietā ir cits vārds, tāpēc atbilde netika vērtēta. Mēģini vēlreiz vai atver kartītes.

listen.title: Saliec dzirdēto
listen.cannot: Pašlaik nevaru klausīties

find.title: "Pieskaries šai daļai: {{role}}"

xray.button: Rentgens
xray.title: Teikuma rentgens
xray.meaning: Nozīme
xray.why: Kāpēc šeit
xray.unsaid: Der zināt
xray.also: Pareizi arī
xray.more: Rādīt vairāk
xray.clause.main: Virsteikums
xray.clause.adverbial: Palīgteikums
xray.clause.relative: Apzīmētāja palīgteikums

word.form: Pamatforma
word.sentences: Teikumi ar šo vārdu

correct.title: Pieskaries kļūdai
correct.choose: Izvēlies, kam tur jābūt
correct.not-here: Šī daļa ir pareiza. Paskaties vēlreiz.

story.title: Stāsts
story.tip: Pieskaries teikumam, lai redzētu tulkojumu un rentgenu.
story.question: "{{number}}. jautājums no {{total}}"
story.translate: Rādīt tulkojumu
story.reread: Pārlasīt stāstu

speak.title: Pasaki skaļi
speak.record: Ierakstīt
speak.stop: Apturēt
speak.play: Atskaņot
speak.recording: Notiek ieraksts… līdz 15 sekundēm
speak.private: Ieraksts paliek šajā ierīcē un tiek dzēsts, kad izej no lietotnes.
speak.reason: Ar mikrofonu vari ierakstīt teikumu un noklausīties savu izrunu. Ieraksti vienmēr paliek tikai tavā ierīcē.
speak.denied: Mikrofons ir izslēgts
speak.open-settings: Atvērt iestatījumus
speak.browser-steps: Pārlūka iestatījumos atļauj šai vietnei izmantot mikrofonu un mēģini vēlreiz.
speak.failed: Ierakstīt neizdevās. Mēģini vēlreiz.
speak.no-voice: Ierīcē nav balss šai valodai. To var pievienot runas sintēzes iestatījumos.

review.title: Atkārtošana
review.empty: "Pašlaik nekas nav jāatkārto. Nākamā reize: {{time}}"
review.none-yet: Vēl nav ko atkārtot. Šeit parādīsies tas, ko apgūsi nodaļās.
review.weakest: Vingrināt vājāk apgūtos modeļus
review.done: Atkārtošana pabeigta!
review.remaining: "Vēl jāatkārto: {{number}}"
review.more: Turpināt

words.title: Vārdi
words.search: Meklēt vārdus
words.empty: Šeit krāsies tavi apgūtie vārdi.
words.first-unit: Sākt pirmo nodaļu
words.strength: "Noturība: {{box}} no 5"
words.due-now: Jāatkārto tagad
words.due: "Nākamā atkārtošana: {{date}}"

patterns.title: Modeļi
patterns.search: Meklēt modeļus
patterns.practice: Vingrināties
patterns.mastered: Apgūts
patterns.growing: Iesākts
patterns.new: Nav sākts

progress.title: Progress
progress.power-how: Modelis ir apgūts, kad vairāku dienu gaitā izdodas atcerēties visus piecus tā teikumus. Augstāki līmeņi dod vairāk spēka.
progress.mastered: Apgūtie modeļi
progress.units: Pabeigtās nodaļas
progress.of: "{{done}} no {{total}}"
progress.days: Pēdējās 30 dienas
progress.streak_zero: "{{count}} dienu pēc kārtas"
progress.streak_one: "{{count}} diena pēc kārtas"
progress.streak_other: "{{count}} dienas pēc kārtas"
progress.studied: "Mācību dienas: {{number}}"

paywall.title: Atver visu kursu
paywall.levels: Visas nodaļas no A1 līdz C2
paywall.routes: Visas valodas jebkurā virzienā
paywall.offline: Bez interneta, reklāmām un konta
paywall.plan: Premium uz gadu
paywall.price: "{{price}} gadā"
paywall.trial_zero: "{{count}} dienu bez maksas, pēc tam {{price}} gadā."
paywall.trial_one: "{{count}} diena bez maksas, pēc tam {{price}} gadā."
paywall.trial_other: "{{count}} dienas bez maksas, pēc tam {{price}} gadā."
paywall.renewal: Abonements atjaunojas katru gadu, līdz to atcel. Lai maksa netiktu ieturēta, atcel to savā veikala kontā vismaz 24 stundas pirms gada vai izmēģinājuma laika beigām.
paywall.unavailable: Cena nav pieejama
paywall.buy: Pirkt
paywall.restore: Atjaunot pirkumu
paywall.manage: Pārvaldīt abonementu
paywall.nothing: Aktīvs abonements nav atrasts
paywall.pending: Pirkums gaida apstiprinājumu. Premium būs pieejams, tiklīdz veikals to apstiprinās.
paywall.failed: Veikalam neizdevās pabeigt šo darbību.
paywall.active: Premium ir aktīvs
paywall.privacy: Privātuma politika
paywall.terms: Lietošanas noteikumi

settings.title: Iestatījumi
settings.routes: Tavas valodas
settings.routes-note: Katram valodu pārim ir savs progress.
settings.add-route: Pievienot valodas
settings.level: Sākuma līmenis
settings.theme: Motīvs
settings.theme.light: Gaišs
settings.theme.dark: Tumšs
settings.theme.colourful: Krāsains
settings.learning: Mācīšanās
settings.speaking: Runāšanas uzdevumi
settings.readings: Izruna virs vārdiem
settings.typing: Atkārtojot rakstīt labi zināmos teikumus
settings.listening: Klausīšanās uzdevumi atkārtošanā
settings.tile-speech: Izrunāt vārdu, pieskaroties kartītei
settings.rate: Runas ātrums
settings.slower: Lēnāk
settings.faster: Ātrāk
settings.data: Tavi dati
settings.reset: Dzēst progresu
settings.reset-ask: Vai dzēst šo valodu progresu?
settings.reset-note: To nodaļas, atkārtojumi un vārdi tiks dzēsti. Šo darbību nevar atsaukt.

objections.title: Atbildes, kuras uzskati par pareizām
objections.note: Tās paliek šajā ierīcē, ja vien tās neeksportē.
objections.export: Eksportēt sarakstu
objections.clear: Notīrīt sarakstu

backup.export: Eksportēt dublējumu
backup.import: Importēt dublējumu
backup.anki: Eksportēt teikumus uz Anki
backup.ask: Vai aizstāt progresu ar šo dublējumu?
backup.made: "Saglabāts: {{date}}"
backup.summary: "Pabeigtās nodaļas: {{units}} · Atkārtojamie vienumi: {{items}}"
backup.warning: Viss progress šajā ierīcē tiks aizstāts. Premium dublējumā nav iekļauts.
backup.confirm: Aizstāt
backup.done: Dublējums importēts.
backup.cut-off: Šis dublējums ir nepilnīgs vai bojāts. Nekas netika mainīts.
backup.foreign: Šis fails nav šīs lietotnes dublējums. Nekas netika mainīts.
backup.newer: Šis dublējums ir no jaunākas versijas. Vispirms atjaunini lietotni. Nekas netika mainīts.
backup.too-large: Šis fails ir lielāks par 20 MB, tāpēc tas nevar būt dublējums. Nekas netika mainīts.
backup.failed: Failu neizdevās atvērt vai saglabāt.

about.title: Par lietotni
about.version: Versija {{version}}
about.privacy: Privātums
about.privacy-text: Lietotnē nav ne konta, ne reklāmu, ne analītikas. Tavs progress un ieraksti paliek šajā ierīcē un netiek dublēti mākonī. Lai pārnestu progresu, iestatījumos eksportē dublējumu.
about.course: Kā tapis kurss
about.course-text: Kursu ir uzrakstījuši un pārbaudījuši mākslīgā intelekta valodas modeļi. Dzimtās valodas runātāji to nav pārbaudījuši, tāpēc tajā var būt kļūdas.
about.checked: Cik rūpīgi pārbaudīta katra valoda
about.reviews: "Neatkarīgas modeļu pārbaudes: {{number}}"
about.blind-solve: Cits modelis atrisināja daļu uzdevumu, neredzot atbildes.
about.spelled: Pareizrakstība ir pārbaudīta pēc vārdnīcas.
about.not-spelled: Pareizrakstības pārbaudei nebija uzticamas vārdnīcas.
about.least-checked: "Vismazāk pārbaudītās valodas: {{languages}}"
about.licences: Licences
about.licences-text: Kursa teksts ir radīts šai lietotnei. Lietotnē izmantoti šie atvērtā pirmkoda darbi.

storage.save-failed: Progresu neizdevās saglabāt. Atbrīvo vietu un mēģini vēlreiz.
storage.blocked: Šis pārlūks bloķē krātuvi, tāpēc, to aizverot, progress zudīs.
storage.damaged: Daļa saglabātā progresa ir bojāta
storage.damaged-text: Vari turpināt ar visu, kas vēl ir nolasāms, vai sākt no jauna. Nekas nav izdzēsts.
storage.keep: Paturēt nolasāmo
storage.reset-keep-route: Dzēst, bet paturēt valodas
storage.reset-all: Dzēst visu
storage.newer: Progress ir saglabāts ar jaunāku lietotnes versiju. Lai turpinātu, atjaunini lietotni. Nekas netika mainīts.

error.title: Radās kļūda
error.text: Tavs saglabātais progress ir drošībā.
error.not-found: Šādas lapas nav.
error.pack: Šo valodu neizdevās ielādēt.
