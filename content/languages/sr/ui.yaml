action.continue: Настави
action.back: Назад
action.close: Затвори
action.cancel: Откажи
action.retry: Понови
action.skip: Прескочи
action.start: Почни
action.listen: Слушај
action.listen-slowly: Слушај спорије
action.clear-search: Обриши претрагу
action.home: Назад на стазу
state.loading: Учитавање…
state.no-results: Нема резултата. Покушајте да напишете другачије.

role.subject: Субјекат
role.verb: Глагол
role.object: Објекат
role.complement: Предикатив
role.time: Време
role.place: Место
role.receiver: Прималац
role.topic: Тема
role.experiencer: Логички субјекат
role.manner: Како или зашто
role.link: Везник
role.other: Остало

context.by: "говори: {{who}}"
context.to: "коме: {{who}}"
context.about: "о коме: {{who}}"
context.female: "{{name}} (ж)"
context.male: "{{name}} (м)"
context.a-man: мушкарац
context.a-woman: жена
context.men: мушкарци
context.women: жене
context.a-group: група
context.familiar: присно
context.polite: учтиво
context.inclusive: „ми“ са саговорником
context.exclusive: „ми“ без саговорника

gloss.here: "{{literal}}, овде: {{sense}}"
why.now.first: Овде овај део стоји на почетку.
why.now.last: Овде овај део стоји на крају.
why.now.after: Овде овај део стоји иза {{phrase}}.
why.usual.first: Чешће стоји на почетку.
why.usual.last: Чешће стоји на крају.
why.usual.after: Чешће стоји иза {{phrase}}.

route.title: Од речи до реченица
route.source: Говорим
route.target: Учим
route.search: Претражи језике
route.same: Изаберите два различита језика да бисте наставили.

level.title: Одакле желите да почнете?
level.skipping: Нижи нивои биће означени као прескочени. И даље можете да их вежбате.
level.start: Почни од {{level}}
level.A1.name: Почетни
level.A1.can: Умем да кажем једноставне ствари о себи и свакодневици.
level.A2.name: Основни
level.A2.can: Умем да причам о прошлости, правим планове и наводим разлоге.
level.B1.name: Средњи
level.B1.can: Умем да повежем мисли, поставим услов и пренесем туђе речи.
level.B2.name: Виши средњи
level.B2.can: Умем да изразим претпоставку и жаљење и да образложим став.
level.C1.name: Напредни
level.C1.can: Умем да истакнем оно главно, да се оградим и да преговарам.
level.C2.name: Највиши
level.C2.can: Умем да се служим иронијом, тактом и званичним или књижевним стилом.

placement.offer: Нисте сигурни? Пробајте пет реченица
placement.pass: Не знам
placement.result: Предлажемо да почнете од нивоа {{level}}
placement.score: "Тачни одговори: {{right}} од {{total}}"
placement.other: Изабери други ниво

path.power: Моћ слагања реченица
path.due: за обнављање
path.growing: "Обрасци у току: {{number}}"
path.level-share: "Савладани обрасци нивоа {{level}}: {{done}} од {{total}}"
path.resume: Настави · корак {{step}} од {{total}}
path.free-units: Прве три лекције нивоа A1 су бесплатне.
path.show-free: Прикажи их
path.change-route: Промени језике

status.locked: Закључано
status.premium: Премијум
status.available: Доступно
status.in-progress: У току
status.completed: Завршено
status.skipped: Прескочено

unit.locked: Завршите претходну лекцију да бисте откључали ову.
unit.leave: Сачувај и изађи
unit.progress: Напредак
unit.review: Обнављање лекције
unit.complete: Лекција је завршена!
unit.level-complete: Ниво {{level}} је завршен!
unit.accuracy: Тачност
unit.sentences: Реченице
unit.words: Речи
unit.learned: Шта сте вежбали
unit.almost: Још мало
unit.almost-why: За завршетак лекције треба вам {{needed}}. Обновите је још једном да утврдите градиво.
unit.review-again: Обнови још једном

match.title: Повежите речи
match.right: Повезано.
match.wrong: Те две речи нису пар.

pattern.title: Нови образац
pattern.shape: Како се гради
pattern.example: Пример

build.title: Сложите реченицу
build.answer: Ваш одговор
build.bank: Картице
build.check: Провери
build.hint: Помоћ
build.hint-step: Помоћ {{step}} од 3
build.hint-role: "Следи: {{role}}"
build.hint-placed: Следећа картица је {{word}}.
build.hint-done: Ништа не недостаје. Проверите одговор.
build.hint-extra: Реченица се завршава пре картице {{word}}.
build.right: Тачно!
build.wrong: Није баш тако
build.wrong-at: Погледајте {{position}}. место.
build.missing: Још нешто недостаје.
build.tries: "Преостали покушаји: {{number}}"
build.solution: Ево решења
build.placed: Додата је картица {{word}}.
build.removed: Уклоњена је картица {{word}}.
build.insert: Убаци испред {{word}}
build.tip: Задржите прст на картици да видите значење. Додирните између две картице да ту убаците нову.
build.object: Мој одговор је био тачан
build.objected: Забележено. Овај одговор се не рачуна као грешка, а наћи ћете га у Подешавањима.

type.title: Откуцајте реченицу
type.by-reading: Можете да куцате и латиницом.
type.show-tiles: Прикажи картице
type.accents: "Пазите како се пише: {{word}}"
type.other-form: "{{typed}} је други облик. Обратите пажњу на знакове уз слова."
type.other-word: У овој реченици се уместо {{typed}} користи друга реч, па одговор није оцењен. Покушајте поново или прикажите картице.

listen.title: Сложите оно што чујете
listen.cannot: Не могу сад да слушам

find.title: "Додирните овај део: {{role}}"

xray.button: Рендген
xray.title: Рендген реченице
xray.meaning: Значење
xray.why: Зашто овде
xray.unsaid: Добро је знати
xray.also: Тачно је и
xray.more: Прикажи још
xray.clause.main: Главна реченица
xray.clause.adverbial: Зависна реченица
xray.clause.relative: Односна реченица

word.form: Основни облик
word.sentences: Реченице с овом речју

correct.title: Додирните грешку
correct.choose: Изаберите шта ту треба да стоји
correct.not-here: Тај део је у реду. Погледајте поново.

story.title: Прича
story.tip: Додирните реченицу да видите превод и рендген.
story.question: Питање {{number}} од {{total}}
story.translate: Прикажи превод
story.reread: Прочитај причу поново

speak.title: Изговорите наглас
speak.record: Сними
speak.stop: Заустави
speak.play: Преслушај
speak.recording: Снимање… до 15 секунди
speak.private: Снимак остаје на овом уређају и брише се када изађете из апликације.
speak.reason: Микрофон служи да снимите реченицу и чујете себе. Снимци никада не напуштају ваш уређај.
speak.denied: Микрофон је искључен
speak.open-settings: Отвори подешавања
speak.browser-steps: У подешавањима прегледача дозволите микрофон за овај сајт, па покушајте поново.
speak.failed: Снимање није успело. Покушајте поново.
speak.no-voice: На овом уређају нема гласа за овај језик. Можете да га додате у подешавањима за претварање текста у говор.

review.title: Обнављање
review.empty: "Засад нема ничега. Следеће обнављање: {{time}}"
review.none-yet: Још нема шта да се обнавља. Овде се враћа оно што научите у лекцијама.
review.weakest: Вежбај најслабије обрасце
review.done: Обнављање је завршено!
review.remaining: "Преостало: {{number}}"
review.more: Настави

words.title: Речи
words.search: Претражи речи
words.empty: Овде ће се скупљати речи које научите.
words.first-unit: Почни прву лекцију
words.strength: Знање {{box}} од 5
words.due-now: За обнављање
words.due: "Следеће обнављање: {{date}}"

patterns.title: Обрасци
patterns.search: Претражи обрасце
patterns.practice: Вежбај
patterns.mastered: Савладано
patterns.growing: У току
patterns.new: Није започето

progress.title: Напредак
progress.power-how: Образац је савладан када се током више дана сетите свих пет његових реченица. Виши нивои доносе више моћи.
progress.mastered: Савладани обрасци
progress.units: Завршене лекције
progress.of: "{{done}} од {{total}}"
progress.days: Последњих 30 дана
progress.streak_one: "{{count}} дан заредом"
progress.streak_few: "{{count}} дана заредом"
progress.streak_other: "{{count}} дана заредом"
progress.studied: "Дани вежбања: {{number}}"

paywall.title: Откључајте цео курс
paywall.levels: Све лекције, од A1 до C2
paywall.routes: Сви језици, у свим смеровима
paywall.offline: Без интернета, реклама и налога
paywall.plan: Премијум, годишње
paywall.price: "{{price}} годишње"
paywall.trial_one: Бесплатно {{count}} дан, затим {{price}} годишње.
paywall.trial_few: Бесплатно {{count}} дана, затим {{price}} годишње.
paywall.trial_other: Бесплатно {{count}} дана, затим {{price}} годишње.
paywall.renewal: Претплата се обнавља сваке године док је не откажете. Да бисте избегли наплату, откажите је на свом налогу у продавници најмање 24 сата пре истека године или пробног периода.
paywall.unavailable: Цена није доступна
paywall.buy: Купи
paywall.restore: Врати куповину
paywall.manage: Управљај претплатом
paywall.nothing: Није пронађена активна претплата
paywall.pending: Куповина чека одобрење. Премијум ће се откључати чим је продавница потврди.
paywall.failed: Продавница није успела да обради захтев.
paywall.active: Премијум је активан
paywall.privacy: Политика приватности
paywall.terms: Услови коришћења

settings.title: Подешавања
settings.routes: Ваши језици
settings.routes-note: Напредак се чува посебно за сваки пар језика.
settings.add-route: Додај језике
settings.level: Почетни ниво
settings.theme: Тема
settings.theme.light: Светла
settings.theme.dark: Тамна
settings.theme.colourful: Шарена
settings.learning: Учење
settings.speaking: Говорне вежбе
settings.readings: Изговор изнад речи
settings.typing: Куцање добро познатих реченица при обнављању
settings.listening: Вежбе слушања при обнављању
settings.tile-speech: Изговор картице на додир
settings.rate: Брзина говора
settings.slower: Спорије
settings.faster: Брже
settings.data: Ваши подаци
settings.reset: Обриши напредак
settings.reset-ask: Желите да обришете напредак за ове језике?
settings.reset-note: Биће обрисане њихове лекције, обнављања и речи. То не може да се поништи.

objections.title: Одговори које сматрате тачним
objections.note: Остају на овом уређају, осим ако их извезете.
objections.export: Извези листу
objections.clear: Обриши листу

backup.export: Извези резервну копију
backup.import: Увези резервну копију
backup.anki: Извези реченице за Anki
backup.ask: Желите да замените свој напредак овом копијом?
backup.made: Сачувано {{date}}
backup.summary: "Завршене лекције: {{units}} · Ставке за обнављање: {{items}}"
backup.warning: Сав напредак на овом уређају биће замењен. Резервна копија не садржи Премијум.
backup.confirm: Замени
backup.done: Резервна копија је увезена.
backup.cut-off: Ова резервна копија је непотпуна или оштећена. Ништа није промењено.
backup.foreign: Ова датотека није резервна копија из ове апликације. Ништа није промењено.
backup.newer: Ова резервна копија је из новије верзије. Прво ажурирајте апликацију. Ништа није промењено.
backup.too-large: Ова датотека је већа од 20 МБ, па не може бити резервна копија. Ништа није промењено.
backup.failed: Отварање или чување датотеке није успело.

about.title: О апликацији
about.version: Верзија {{version}}
about.privacy: Приватност
about.privacy-text: Нема налога, реклама ни аналитике. Ваш напредак и снимци остају на овом уређају и не чувају се у облаку. Да бисте пренели напредак, извезите резервну копију у Подешавањима.
about.course: Како је курс настао
about.course-text: Курс су написали и прегледали језички модели вештачке интелигенције. Није га прегледао ниједан изворни говорник, па може да садржи грешке.
about.checked: Колико је који језик проверен
about.reviews: "Независне провере моделом: {{number}}"
about.blind-solve: Други модел је решио узорак вежби без увида у одговоре.
about.spelled: Правопис је проверен помоћу речника.
about.not-spelled: Није било поузданог речника за проверу правописа.
about.least-checked: "Најмање су проверени ови језици: {{languages}}"
about.licences: Лиценце
about.licences-text: Текст курса припада апликацији. Апликација је направљена помоћу ових пројеката отвореног кода.

storage.save-failed: Напредак није сачуван. Ослободите мало простора, па покушајте поново.
storage.blocked: Овај прегледач блокира чување података, па ће се напредак изгубити када га затворите.
storage.damaged: Део сачуваног напретка је оштећен
storage.damaged-text: Можете да наставите с оним што је остало читљиво или да почнете испочетка. Ништа није обрисано.
storage.keep: Задржи што је читљиво
storage.reset-keep-route: Обриши, али задржи језике
storage.reset-all: Обриши све
storage.newer: Ваш напредак је сачуван у новијој верзији апликације. Ажурирајте је да бисте наставили. Ништа није промењено.

error.title: Дошло је до грешке
error.text: Ваш сачувани напредак је на сигурном.
error.not-found: Ова страница не постоји.
error.pack: Учитавање овог језика није успело.
