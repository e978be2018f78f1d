action.continue: Vazhdo
action.back: Prapa
action.close: Mbyll
action.cancel: Anulo
action.retry: Riprovo
action.skip: Kapërce
action.start: Fillo
action.listen: Dëgjo
action.listen-slowly: Dëgjo ngadalë
action.clear-search: Pastro kërkimin
action.home: Kthehu te kursi
state.loading: Po ngarkohet…
state.no-results: Nuk u gjet asgjë. Provo ta shkruash ndryshe.

role.subject: Kryefjalë
role.verb: Folje
role.object: Kundrinor
role.complement: Kallëzuesor
role.time: Kohë
role.place: Vend
role.receiver: Marrës
role.topic: Temë
role.experiencer: Përjetues
role.manner: Si ose pse
role.link: Lidhëz
role.other: Tjetër

context.by: "flet: {{who}}"
context.to: "→ {{who}}"
context.about: "në fjalë: {{who}}"
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: një burrë
context.a-woman: një grua
context.men: disa burra
context.women: disa gra
context.a-group: një grup
context.familiar: miqësisht
context.polite: me mirësjellje
context.inclusive: “ne” bashkë me dëgjuesin
context.exclusive: “ne” pa dëgjuesin

gloss.here: "{{literal}}, këtu: {{sense}}"
why.now.first: Këtu kjo pjesë vjen e para.
why.now.last: Këtu kjo pjesë vjen e fundit.
why.now.after: Këtu kjo pjesë vjen pas {{phrase}}.
why.usual.first: Më shpesh vjen e para.
why.usual.last: Më shpesh vjen e fundit.
why.usual.after: Më shpesh vjen pas {{phrase}}.

route.title: Ktheji fjalët në fjali
route.source: Flas
route.target: Po mësoj
route.search: Kërko gjuhë
route.same: Zgjidh dy gjuhë të ndryshme për të vazhduar.

level.title: Nga dëshiron të fillosh?
level.skipping: Nivelet e mëparshme shënohen si të kapërcyera. Gjithsesi mund t'i bësh.
level.start: Fillo nga {{level}}
level.A1.name: Fillestar
level.A1.can: Mund të them gjëra të thjeshta për veten dhe jetën e përditshme.
level.A2.name: Bazë
level.A2.can: Mund të flas për të shkuarën, të bëj plane dhe të jap arsye.
level.B1.name: I mesëm
level.B1.can: Mund të lidh mendime, të vë kushte dhe të përcjell fjalët e të tjerëve.
level.B2.name: Mbi të mesmin
level.B2.can: Mund të bëj supozime, të shpreh keqardhje dhe të argumentoj.
level.C1.name: I përparuar
level.C1.can: Mund të theksoj një mendim, të saktësoj një pohim dhe të negocioj.
level.C2.name: Zotërim i plotë
level.C2.can: Mund të përdor ironinë, taktin dhe stilin zyrtar ose letrar.

placement.offer: Ke dyshime? Provo pesë fjali
placement.pass: Nuk e di
placement.result: Të sugjerojmë të fillosh nga {{level}}
placement.score: "Përgjigje të sakta: {{right}} nga {{total}}"
placement.other: Zgjidh një nivel tjetër

path.power: Fuqia e ndërtimit të fjalive
path.due: për përsëritje
path.growing: "Modele në përvetësim: {{number}}"
path.level-share: "Modele të përvetësuara në {{level}}: {{done}} nga {{total}}"
path.resume: Vazhdo · hapi {{step}} nga {{total}}
path.free-units: Tri njësitë e para të nivelit A1 janë falas.
path.show-free: Shfaqi
path.change-route: Ndërro gjuhët

status.locked: E kyçur
status.premium: Premium
status.available: E hapur
status.in-progress: Në vazhdim
status.completed: E përfunduar
status.skipped: E kapërcyer

unit.locked: Përfundo njësinë e mëparshme për ta hapur këtë.
unit.leave: Ruaj dhe dil
unit.progress: Përparimi
unit.review: Përsëritja e njësisë
unit.complete: Njësia u krye!
unit.level-complete: Niveli {{level}} u krye!
unit.accuracy: Saktësia
unit.sentences: Fjali
unit.words: Fjalë
unit.learned: Çfarë ushtrove
unit.almost: Edhe pak
unit.almost-why: Duhet të arrish {{needed}} për ta përfunduar këtë njësi. Edhe një përsëritje do të të ndihmojë ta ngulitësh.
unit.review-again: Përsërit sërish

match.title: Lidh fjalët
match.right: U lidhën.
match.wrong: Këto të dyja nuk përputhen.

pattern.title: Model i ri
pattern.shape: Si ndërtohet
pattern.example: Shembull

build.title: Ndërto fjalinë
build.answer: Përgjigjja jote
build.bank: Pllakëzat
build.check: Kontrollo
build.hint: Ndihmë
build.hint-step: Ndihma {{step}} nga 3
build.hint-role: "Më pas vjen: {{role}}"
build.hint-placed: Pllakëza e radhës është {{word}}.
build.hint-done: Nuk mungon asgjë. Kontrollo përgjigjen.
build.hint-extra: Fjalia mbaron para {{word}}.
build.right: Saktë!
build.wrong: Jo tamam
build.wrong-at: Shiko pozicionin {{position}}.
build.missing: Mungon ende diçka.
build.tries: "Prova të mbetura: {{number}}"
build.solution: Ja zgjidhja
build.placed: U vendos {{word}}.
build.removed: U hoq {{word}}.
build.insert: Fut para {{word}}
build.tip: Mbaj shtypur një pllakëz për t'i parë kuptimin. Prek mes dy pllakëzave për të futur një tjetër aty.
build.object: E kisha saktë
build.objected: U shënua. Kjo përgjigje nuk do të llogaritet si gabim dhe e gjen te Cilësimet.

type.title: Shkruaj fjalinë
type.by-reading: Mund ta shkruash edhe me shkronja latine.
type.show-tiles: Shfaq pllakëzat
type.accents: "Kujdes drejtshkrimin: {{word}}"
type.other-form: "{{typed}} është formë tjetër. Shiko shenjat e shkronjave."
type.other-word: Kjo fjali përdor një fjalë tjetër në vend të {{typed}}, prandaj përgjigjja nuk u vlerësua. Provo sërish ose shfaq pllakëzat.

listen.title: Ndërto atë që dëgjon
listen.cannot: S'dëgjoj dot tani

find.title: "Prek këtë pjesë: {{role}}"

xray.button: Analiza
xray.title: Analiza e fjalisë
xray.meaning: Kuptimi
xray.why: Pse këtu
xray.unsaid: Mirë ta dish
xray.also: Edhe kështu është saktë
xray.more: Shfaq më shumë
xray.clause.main: Fjali kryesore
xray.clause.adverbial: Fjali e varur
xray.clause.relative: Fjali përcaktore

word.form: Forma e fjalorit
word.sentences: Fjali me këtë fjalë

correct.title: Prek gabimin
correct.choose: Zgjidh çfarë shkon aty
correct.not-here: Ajo pjesë është në rregull. Shiko sërish.

story.title: Tregim
story.tip: Prek një fjali për të parë përkthimin dhe analizën.
story.question: Pyetja {{number}} nga {{total}}
story.translate: Shfaq përkthimin
story.reread: Rilexo tregimin

speak.title: Thuaje me zë
speak.record: Regjistro
speak.stop: Ndalo
speak.play: Dëgjoje
speak.recording: Po regjistrohet… deri në 15 sekonda
speak.private: Regjistrimi mbetet në këtë pajisje dhe fshihet kur del nga aplikacioni.
speak.reason: Me mikrofonin mund të regjistrosh një fjali dhe të dëgjosh veten. Regjistrimet nuk dalin kurrë nga pajisja jote.
speak.denied: Mikrofoni është i çaktivizuar
speak.open-settings: Hap cilësimet
speak.browser-steps: Lejo mikrofonin për këtë faqe te cilësimet e shfletuesit, pastaj provo sërish.
speak.failed: Regjistrimi nuk u krye. Provo sërish.
speak.no-voice: Kjo pajisje nuk ka zë për këtë gjuhë. Mund të shtosh një te cilësimet e leximit të tekstit me zë.

review.title: Përsëritje
review.empty: Asgjë për tani — përsëritja e radhës më {{time}}
review.none-yet: Ende nuk ka asgjë për të përsëritur. Ato që mëson në një njësi rikthehen këtu.
review.weakest: Ushtro modelet ku çalon më shumë
review.done: Përsëritja u krye!
review.remaining: "Të mbetura: {{number}}"
review.more: Vazhdo më tej

words.title: Fjalët
words.search: Kërko fjalë
words.empty: Fjalët që mëson do të mblidhen këtu.
words.first-unit: Fillo njësinë e parë
words.strength: Ngulitja {{box}} nga 5
words.due-now: Përsërite tani
words.due: "Përsëritja e radhës: {{date}}"

patterns.title: Modelet
patterns.search: Kërko modele
patterns.practice: Ushtroje
patterns.mastered: I përvetësuar
patterns.growing: Në përvetësim
patterns.new: I pafilluar

progress.title: Përparimi
progress.power-how: Një model quhet i përvetësuar kur i ke kujtuar të pesta fjalitë e tij gjatë disa ditëve. Nivelet më të larta japin më shumë fuqi.
progress.mastered: Modele të përvetësuara
progress.units: Njësi të përfunduara
progress.of: "{{done}} nga {{total}}"
progress.days: 30 ditët e fundit
progress.streak_one: "{{count}} ditë rresht"
progress.streak_other: "{{count}} ditë rresht"
progress.studied: "Ditë me ushtrime: {{number}}"

paywall.title: Hap të gjithë kursin
paywall.levels: Të gjitha njësitë, nga A1 në C2
paywall.routes: Të gjitha gjuhët, në çdo drejtim
paywall.offline: Pa internet, pa reklama dhe pa llogari
paywall.plan: Premium, vjetor
paywall.price: "{{price}} në vit"
paywall.trial_one: Falas për {{count}} ditë, pastaj {{price}} në vit.
paywall.trial_other: Falas për {{count}} ditë, pastaj {{price}} në vit.
paywall.renewal: Abonimi rinovohet çdo vit derisa ta anulosh. Për të shmangur pagesën, anuloje në llogarinë e dyqanit të paktën 24 orë para se të mbarojë viti ose periudha e provës.
paywall.unavailable: Çmimi nuk u gjet
paywall.buy: Bli
paywall.restore: Rikthe blerjen
paywall.manage: Menaxho abonimin
paywall.nothing: Nuk u gjet asnjë abonim aktiv
paywall.pending: Blerja është në pritje të miratimit. Premium hapet sapo ta konfirmojë dyqani.
paywall.failed: Dyqani nuk mundi ta kryente veprimin.
paywall.active: Premium është aktiv
paywall.privacy: Politika e privatësisë
paywall.terms: Kushtet e përdorimit

settings.title: Cilësimet
settings.routes: Gjuhët e tua
settings.routes-note: Çdo çift gjuhësh ka përparimin e vet.
settings.add-route: Shto gjuhë
settings.level: Niveli i fillimit
settings.theme: Pamja
settings.theme.light: E çelët
settings.theme.dark: E errët
settings.theme.colourful: Me ngjyra
settings.learning: Mësimi
settings.speaking: Ushtrime të të folurit
settings.readings: Shqiptimi mbi fjalë
settings.typing: Shkrimi i fjalive të njohura te Përsëritja
settings.listening: Ushtrime dëgjimi te Përsëritja
settings.tile-speech: Shqipto pllakëzën kur preket
settings.rate: Shpejtësia e të folurit
settings.slower: Më ngadalë
settings.faster: Më shpejt
settings.data: Të dhënat e tua
settings.reset: Fshi përparimin
settings.reset-ask: Të fshihet përparimi për këto gjuhë?
settings.reset-note: Njësitë, përsëritjet dhe fjalët e tyre do të fshihen. Ky veprim nuk mund të zhbëhet.

objections.title: Përgjigjet që mendon se ishin të sakta
objections.note: Ato mbeten në këtë pajisje, përveç nëse i eksporton.
objections.export: Eksporto listën
objections.clear: Pastro listën

backup.export: Eksporto një kopje rezervë
backup.import: Importo një kopje rezervë
backup.anki: Eksporto fjalitë për Anki
backup.ask: Të zëvendësohet përparimi me këtë kopje rezervë?
backup.made: Ruajtur më {{date}}
backup.summary: "Njësi të përfunduara: {{units}} · Elemente për përsëritje: {{items}}"
backup.warning: I gjithë përparimi në këtë pajisje do të zëvendësohet. Kopja rezervë nuk e përfshin abonimin Premium.
backup.confirm: Zëvendëso
backup.done: Kopja rezervë u importua.
backup.cut-off: Kjo kopje rezervë është e paplotë ose e dëmtuar. Asgjë nuk u ndryshua.
backup.foreign: Ky skedar nuk është kopje rezervë e këtij aplikacioni. Asgjë nuk u ndryshua.
backup.newer: Kjo kopje rezervë vjen nga një version më i ri. Përditëso më parë aplikacionin. Asgjë nuk u ndryshua.
backup.too-large: Ky skedar i kalon 20 MB, prandaj nuk mund të jetë kopje rezervë. Asgjë nuk u ndryshua.
backup.failed: Skedari nuk mundi të hapej ose të ruhej.

about.title: Rreth aplikacionit
about.version: Versioni {{version}}
about.privacy: Privatësia
about.privacy-text: Nuk ka llogari, reklama apo analiza përdorimi. Përparimi dhe regjistrimet e tua mbeten në këtë pajisje dhe nuk ruhen në renë kompjuterike. Për ta bartur përparimin, eksporto një kopje rezervë te Cilësimet.
about.course: Si u krijua kursi
about.course-text: Kursi është shkruar dhe rishikuar nga modele gjuhësore të inteligjencës artificiale. Nuk e ka rishikuar asnjë folës amtar, prandaj mund të ketë gabime.
about.checked: Sa është kontrolluar secila gjuhë
about.reviews: "Rishikime të pavarura nga modele: {{number}}"
about.blind-solve: Një model tjetër zgjidhi një pjesë të ushtrimeve pa i parë përgjigjet.
about.spelled: Drejtshkrimi u kontrollua me fjalor.
about.not-spelled: Nuk kishte fjalor të besueshëm për të kontrolluar drejtshkrimin.
about.least-checked: "Gjuhët më pak të kontrolluara: {{languages}}"
about.licences: Licencat
about.licences-text: Teksti i kursit i përket vetë aplikacionit. Aplikacioni është ndërtuar me këto vepra me burim të hapur.

storage.save-failed: Përparimi nuk u ruajt dot. Liro pak hapësirë, pastaj provo sërish.
storage.blocked: Ky shfletues e bllokon ruajtjen, prandaj përparimi do të humbasë kur ta mbyllësh.
storage.damaged: Një pjesë e përparimit të ruajtur është dëmtuar
storage.damaged-text: Mund të vazhdosh me gjithçka që lexohet ende ose të fillosh nga e para. Asgjë nuk është fshirë.
storage.keep: Mbaj atë që lexohet
storage.reset-keep-route: Rifillo, por mbaj gjuhët
storage.reset-all: Fshi gjithçka
storage.newer: Përparimi është ruajtur nga një version më i ri i aplikacionit. Përditësoje aplikacionin për të vazhduar. Asgjë nuk u ndryshua.

error.title: Diçka shkoi keq
error.text: Përparimi i ruajtur është i sigurt.
error.not-found: Kjo faqe nuk ekziston.
error.pack: Kjo gjuhë nuk u ngarkua dot.
