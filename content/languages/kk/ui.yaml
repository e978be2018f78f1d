action.continue: Жалғастыру
action.back: Артқа
action.close: Жабу
action.cancel: Бас тарту
action.retry: Қайта көру
action.skip: Өткізіп жіберу
action.start: Бастау
action.listen: Тыңдау
action.listen-slowly: Баяу тыңдау
action.clear-search: Іздеуді тазалау
action.home: Оқу жолына оралу
state.loading: Жүктелуде…
state.no-results: Ештеңе табылмады. Басқаша жазып көріңіз.

role.subject: Бастауыш
role.verb: Етістік
role.object: Толықтауыш
role.complement: Есім баяндауыш
role.time: Мезгіл
role.place: Мекен
role.receiver: Алушы
role.topic: Тақырып
role.experiencer: Қатысты адам
role.manner: Амал, себеп
role.link: Дәнекер
role.other: Басқа

context.by: "сөйлеуші: {{who}}"
context.to: "тыңдаушы: {{who}}"
context.about: "{{who}} туралы"
context.female: "{{name}} (әйел)"
context.male: "{{name}} (ер)"
context.a-man: ер адам
context.a-woman: әйел адам
context.men: ер адамдар
context.women: әйелдер
context.a-group: бір топ адам
context.familiar: бейресми
context.polite: сыпайы
context.inclusive: «біз» тыңдаушыны қамтиды
context.exclusive: «біз» тыңдаушыны қамтымайды

gloss.here: "{{literal}}, мұнда: {{sense}}"
why.now.first: Мұнда бұл бөлік басында тұр.
why.now.last: Мұнда бұл бөлік соңында тұр.
why.now.after: Мұнда бұл бөлік {{phrase}} дегеннен кейін тұр.
why.usual.first: Көбіне ол басында тұрады.
why.usual.last: Көбіне ол соңында тұрады.
why.usual.after: Көбіне ол {{phrase}} дегеннен кейін тұрады.

route.title: Сөзден сөйлем құраңыз
route.source: Білетін тілім
route.target: Үйренетін тілім
route.search: Тіл іздеу
route.same: Жалғастыру үшін екі түрлі тіл таңдаңыз.

level.title: Қай деңгейден бастайсыз?
level.skipping: Алдыңғы деңгейлер өткізіп жіберілген деп белгіленеді. Оларды кейін де өте аласыз.
level.start: "{{level}} деңгейінен бастау"
level.A1.name: Бастапқы
level.A1.can: Өзім және күнделікті өмір туралы қарапайым сөйлемдер айта аламын.
level.A2.name: Қарапайым
level.A2.can: Өткен оқиғаны айтып, жоспар құрып, себебін түсіндіре аламын.
level.B1.name: Орта
level.B1.can: Ойларды байланыстырып, шарт қойып, өзгенің сөзін жеткізе аламын.
level.B2.name: Ортадан жоғары
level.B2.can: Қиялым мен өкінішімді айтып, пікірімді дәлелдей аламын.
level.C1.name: Жоғары
level.C1.can: Ойымды баса айтып, пікірімді нақтылап, келіссөз жүргізе аламын.
level.C2.name: Жетік
level.C2.can: Кекесінмен де, әдеппен де, ресми не әдеби стильде де сөйлей аламын.

placement.offer: Сенімді емессіз бе? Бес сөйлем құрап көріңіз
placement.pass: Білмеймін
placement.result: "{{level}} деңгейінен бастауға кеңес береміз"
placement.score: "Дұрыс жауап: {{right}} / {{total}}"
placement.other: Басқа деңгей таңдау

path.power: Сөйлем құрау қуаты
path.due: қайталауға дайын
path.growing: "Меңгеріліп жатқан үлгілер: {{number}}"
path.level-share: "Меңгерілген {{level}} үлгілері: {{done}} / {{total}}"
path.resume: Жалғастыру · қадам {{step}} / {{total}}
path.free-units: A1 деңгейінің алғашқы үш бөлімі тегін.
path.show-free: Көрсету
path.change-route: Тілдерді ауыстыру

status.locked: Жабық
status.premium: Премиум
status.available: Ашық
status.in-progress: Басталған
status.completed: Аяқталған
status.skipped: Өткізіп жіберілген

unit.locked: Бұл бөлімді ашу үшін алдыңғысын аяқтаңыз.
unit.leave: Сақтап шығу
unit.progress: Үлгерім
unit.review: Бөлімді қайталау
unit.complete: Бөлім аяқталды!
unit.level-complete: "{{level}} деңгейі аяқталды!"
unit.accuracy: Дәлдік
unit.sentences: Сөйлемдер
unit.words: Сөздер
unit.learned: Не үйрендіңіз
unit.almost: Аз ғана қалды
unit.almost-why: Бөлімді аяқтау үшін {{needed}} керек. Тағы бір рет қайталасаңыз, жақсы есте қалады.
unit.review-again: Тағы қайталау

match.title: Сөздерді сәйкестендіріңіз
match.right: Сәйкес келді.
match.wrong: Бұл екеуі сәйкес емес.

pattern.title: Жаңа үлгі
pattern.shape: Қалай құралады
pattern.example: Мысал

build.title: Сөйлем құраңыз
build.answer: Жауабыңыз
build.bank: Карточкалар
build.check: Тексеру
build.hint: Көмек
build.hint-step: Көмек {{step}} / 3
build.hint-role: "Келесі бөлік: {{role}}"
build.hint-placed: Келесі карточка — {{word}}.
build.hint-done: Бәрі түгел. Жауабыңызды тексеріңіз.
build.hint-extra: Сөйлем {{word}} сөзінің алдында аяқталады.
build.right: Дұрыс!
build.wrong: Сәл қателестіңіз
build.wrong-at: "{{position}}-орынға қараңыз."
build.missing: Әлі бір нәрсе жетіспейді.
build.tries: "Қалған мүмкіндік: {{number}}"
build.solution: Дұрыс жауабы мынау
build.placed: "{{word}} қойылды."
build.removed: "{{word}} алынды."
build.insert: "{{word}} сөзінің алдына қою"
build.tip: Мағынасын көру үшін карточканы басып тұрыңыз. Араға сөз қою үшін екі карточканың арасын түртіңіз.
build.object: Жауабым дұрыс еді
build.objected: Қабылданды. Бұл жауап қате саналмайды, оны Баптаулардан көре аласыз.

type.title: Сөйлемді теріңіз
type.by-reading: Латын әріптерімен де теруге болады.
type.show-tiles: Карточкаларды көрсету
type.accents: "Емлесіне назар аударыңыз: {{word}}"
type.other-form: "{{typed}} — басқа тұлға. Әріптердегі белгілерге қараңыз."
type.other-word: Бұл сөйлемде {{typed}} емес, басқа сөз қолданылған, сондықтан жауабыңыз бағаланбады. Қайта көріңіз немесе карточкаларды ашыңыз.

listen.title: Естігеніңізді құраңыз
listen.cannot: Қазір тыңдай алмаймын

find.title: "Мына бөлікті түртіңіз: {{role}}"

xray.button: Талдау
xray.title: Сөйлемді талдау
xray.meaning: Мағынасы
xray.why: Неге осы орында
xray.unsaid: Біле жүріңіз
xray.also: Бұл да дұрыс
xray.more: Тағы көрсету
xray.clause.main: Басыңқы сөйлем
xray.clause.adverbial: Бағыныңқы сөйлем
xray.clause.relative: Анықтауыш сөйлем

word.form: Сөздіктегі тұлғасы
word.sentences: Осы сөз бар сөйлемдер

correct.title: Қатені түртіңіз
correct.choose: Дұрыс нұсқаны таңдаңыз
correct.not-here: Бұл жері дұрыс. Тағы қараңыз.

story.title: Әңгіме
story.tip: Аудармасы мен талдауын көру үшін сөйлемді түртіңіз.
story.question: Сұрақ {{number}} / {{total}}
story.translate: Аударманы көрсету
story.reread: Әңгімені қайта оқу

speak.title: Дауыстап айтыңыз
speak.record: Жазу
speak.stop: Тоқтату
speak.play: Тыңдау
speak.recording: Жазылуда… 15 секундқа дейін
speak.private: Жазбаңыз осы құрылғыда ғана сақталады және қолданбадан шыққанда өшіріледі.
speak.reason: Микрофон сөйлемді жазып алып, өз даусыңызды тыңдау үшін керек. Жазбалар құрылғыңыздан ешқайда жіберілмейді.
speak.denied: Микрофон өшірулі
speak.open-settings: Баптауларды ашу
speak.browser-steps: Браузер баптауларында осы сайтқа микрофонды пайдалануға рұқсат беріп, қайта көріңіз.
speak.failed: Дауыс жазылмады. Қайта көріңіз.
speak.no-voice: Құрылғыда бұл тілге арналған дауыс жоқ. Оны мәтінді дыбыстау баптауларынан қосуға болады.

review.title: Қайталау
review.empty: "Әзірге ештеңе жоқ. Келесі қайталау: {{time}}"
review.none-yet: Әзірге қайталайтын ештеңе жоқ. Бөлімдерде үйренгеніңіз осында шығады.
review.weakest: Қиын үлгілерді пысықтау
review.done: Қайталау аяқталды!
review.remaining: "Қалғаны: {{number}}"
review.more: Жалғастыру

words.title: Сөздер
words.search: Сөз іздеу
words.empty: Үйренген сөздеріңіз осында жиналады.
words.first-unit: Бірінші бөлімді бастау
words.strength: "Меңгеру деңгейі: {{box}} / 5"
words.due-now: Қайталау керек
words.due: "Келесі қайталау: {{date}}"

patterns.title: Үлгілер
patterns.search: Үлгі іздеу
patterns.practice: Жаттығу
patterns.mastered: Меңгерілді
patterns.growing: Меңгерілуде
patterns.new: Басталмаған

progress.title: Үлгерім
progress.power-how: Үлгінің бес сөйлемін де бірнеше күн бойы еске түсіре алсаңыз, ол меңгерілді деп саналады. Жоғары деңгейлер көбірек қуат қосады.
progress.mastered: Меңгерілген үлгілер
progress.units: Аяқталған бөлімдер
progress.of: "{{done}} / {{total}}"
progress.days: Соңғы 30 күн
progress.streak_one: Қатарынан {{count}} күн
progress.streak_other: Қатарынан {{count}} күн
progress.studied: "Жаттыққан күндер: {{number}}"

paywall.title: Толық курсты ашыңыз
paywall.levels: A1–C2 деңгейлерінің барлық бөлімі
paywall.routes: Барлық тіл, кез келген бағытта
paywall.offline: Интернетсіз, жарнамасыз, тіркелусіз
paywall.plan: Премиум, жылдық
paywall.price: Жылына {{price}}
paywall.trial_one: "{{count}} күн тегін, кейін жылына {{price}}."
paywall.trial_other: "{{count}} күн тегін, кейін жылына {{price}}."
paywall.renewal: Жазылым өзіңіз бас тартқанша жыл сайын ұзартылады. Ақы алынбауы үшін жыл не сынақ мерзімі бітерден кемінде 24 сағат бұрын дүкендегі аккаунтыңызда жазылымнан бас тартыңыз.
paywall.unavailable: Бағасы қолжетімсіз
paywall.buy: Сатып алу
paywall.restore: Жазылымды қалпына келтіру
paywall.manage: Жазылымды басқару
paywall.nothing: Белсенді жазылым табылмады
paywall.pending: Төлеміңіз расталуды күтіп тұр. Дүкен растаған бойда Премиум ашылады.
paywall.failed: Дүкен бұл әрекетті орындай алмады.
paywall.active: Премиум қосулы
paywall.privacy: Құпиялылық саясаты
paywall.terms: Пайдалану шарттары

settings.title: Баптаулар
settings.routes: Тілдеріңіз
settings.routes-note: Әр тіл жұбының үлгерімі бөлек сақталады.
settings.add-route: Тіл қосу
settings.level: Бастау деңгейі
settings.theme: Безендіру
settings.theme.light: Жарық
settings.theme.dark: Қараңғы
settings.theme.colourful: Түрлі түсті
settings.learning: Оқу
settings.speaking: Айтылым жаттығулары
settings.readings: Сөз үстінде оқылуын көрсету
settings.typing: Қайталауда жақсы білетін сөйлемдерді теру
settings.listening: Қайталаудағы тыңдалым жаттығулары
settings.tile-speech: Түрткен карточканы дыбыстау
settings.rate: Сөйлеу жылдамдығы
settings.slower: Баяуырақ
settings.faster: Жылдамырақ
settings.data: Деректеріңіз
settings.reset: Үлгерімді өшіру
settings.reset-ask: Осы тілдер бойынша үлгерім өшірілсін бе?
settings.reset-note: Олардың бөлімдері, қайталаулары мен сөздері өшіріледі. Мұны кері қайтару мүмкін емес.

objections.title: Сіз дұрыс деп санайтын жауаптар
objections.note: Экспорттамасаңыз, олар осы құрылғыда ғана қалады.
objections.export: Тізімді экспорттау
objections.clear: Тізімді тазалау

backup.export: Сақтық көшірмені экспорттау
backup.import: Сақтық көшірмені импорттау
backup.anki: Сөйлемдерді Anki үшін экспорттау
backup.ask: Үлгеріміңіз осы көшірмемен ауыстырылсын ба?
backup.made: "Сақталған күні: {{date}}"
backup.summary: "Аяқталған бөлімдер: {{units}} · Қайталау тапсырмалары: {{items}}"
backup.warning: Осы құрылғыдағы бүкіл үлгерім ауыстырылады. Сақтық көшірмеге Премиум кірмейді.
backup.confirm: Ауыстыру
backup.done: Сақтық көшірме импортталды.
backup.cut-off: Бұл көшірме толық емес немесе бүлінген. Ештеңе өзгерген жоқ.
backup.foreign: Бұл файл осы қолданбаның сақтық көшірмесі емес. Ештеңе өзгерген жоқ.
backup.newer: Бұл көшірме қолданбаның жаңарақ нұсқасында жасалған. Алдымен қолданбаны жаңартыңыз. Ештеңе өзгерген жоқ.
backup.too-large: Файлдың көлемі 20 МБ-тан асады, сондықтан ол сақтық көшірме бола алмайды. Ештеңе өзгерген жоқ.
backup.failed: Файлды ашу не сақтау мүмкін болмады.

about.title: Қолданба туралы
about.version: "Нұсқасы: {{version}}"
about.privacy: Құпиялылық
about.privacy-text: Аккаунт та, жарнама да, аналитика да жоқ. Үлгеріміңіз бен жазбаларыңыз осы құрылғыда қалады, бұлтқа көшірілмейді. Үлгерімді басқа құрылғыға көшіру үшін Баптаулардан сақтық көшірмені экспорттаңыз.
about.course: Курс қалай жасалды
about.course-text: Курсты жасанды интеллектінің тілдік модельдері жазып, тексерді. Мәтіндерді сол тілді ана тілі ретінде білетін адам тексерген жоқ, сондықтан қателер кездесуі мүмкін.
about.checked: Әр тіл қаншалықты тексерілді
about.reviews: "Модельдердің тәуелсіз тексерулері: {{number}}"
about.blind-solve: Басқа модель жаттығулардың бір бөлігін жауабын көрмей орындады.
about.spelled: Емлесі сөздікпен тексерілді.
about.not-spelled: Емлесін тексеретін сенімді сөздік табылмады.
about.least-checked: "Ең аз тексерілген тілдер: {{languages}}"
about.licences: Лицензиялар
about.licences-text: Курс мәтіні қолданбаның өзіне тиесілі. Қолданба мына ашық бастапқы кодты жобалардың көмегімен жасалған.

storage.save-failed: Үлгеріміңіз сақталмады. Жадтан орын босатып, қайта көріңіз.
storage.blocked: Бұл браузер дерек сақтауға тыйым салады, сондықтан оны жапқанда үлгеріміңіз жоғалады.
storage.damaged: Сақталған үлгерімнің бір бөлігі бүлінген
storage.damaged-text: Аман қалған деректермен жалғастыруға немесе басынан бастауға болады. Ештеңе өшірілген жоқ.
storage.keep: Аман қалғанын сақтау
storage.reset-keep-route: Тілдерімнен басқасын өшіру
storage.reset-all: Бәрін өшіру
storage.newer: Үлгеріміңіз қолданбаның жаңарақ нұсқасында сақталған. Жалғастыру үшін қолданбаны жаңартыңыз. Ештеңе өзгерген жоқ.

error.title: Бір ақау шықты
error.text: Сақталған үлгеріміңіз орнында.
error.not-found: Мұндай бет жоқ.
error.pack: Бұл тілді жүктеу мүмкін болмады.
