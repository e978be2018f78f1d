action.continue: Напред
action.back: Назад
action.close: Затвори
action.cancel: Отказ
action.retry: Нов опит
action.skip: Пропусни
action.start: Започни
action.listen: Чуй
action.listen-slowly: Чуй бавно
action.clear-search: Изчисти търсенето
action.home: Обратно към курса
state.loading: Зареждане…
state.no-results: Няма резултати. Опитайте с друго изписване.

role.subject: Подлог
role.verb: Сказуемо
role.object: Допълнение
role.complement: Именна част
role.time: Време
role.place: Място
role.receiver: Получател
role.topic: Тема
role.experiencer: Засегнато лице
role.manner: Как или защо
role.link: Връзка
role.other: Друго

context.by: "говори: {{who}}"
context.to: към {{who}}
context.about: за {{who}}
context.female: "{{name}} (ж.)"
context.male: "{{name}} (м.)"
context.a-man: мъж
context.a-woman: жена
context.men: мъже
context.women: жени
context.a-group: група хора
context.familiar: на „ти“
context.polite: учтиво
context.inclusive: „ние“ включва събеседника
context.exclusive: „ние“ без събеседника

gloss.here: "{{literal}}, тук: {{sense}}"
why.now.first: Тук тази част е първа.
why.now.last: Тук тази част е последна.
why.now.after: Тук тази част е след {{phrase}}.
why.usual.first: По-често е първа.
why.usual.last: По-често е последна.
why.usual.after: По-често е след {{phrase}}.

route.title: Превърнете думите в изречения
route.source: Говоря
route.target: Уча
route.search: Търсене на език
route.same: Изберете два различни езика, за да продължите.

level.title: Откъде искате да започнете?
level.skipping: По-ниските нива се отбелязват като пропуснати, но остават достъпни.
level.start: Започни от {{level}}
level.A1.name: Начално
level.A1.can: Мога да казвам прости неща за себе си и всекидневието.
level.A2.name: Основно
level.A2.can: Мога да говоря за миналото, да правя планове и да посочвам причини.
level.B1.name: Средно
level.B1.can: Мога да свързвам мисли, да поставям условия и да предавам чужди думи.
level.B2.name: Над средното
level.B2.can: Мога да правя предположения, да изразявам съжаление и да защитавам мнение.
level.C1.name: Напреднало
level.C1.can: Мога да изтъквам важното, да правя уговорки и да преговарям.
level.C2.name: Свободно владеене
level.C2.can: Мога да си служа с ирония, такт и официален или художествен стил.

placement.offer: Колебаете се? Опитайте с пет изречения
placement.pass: Не знам
placement.result: Предлагаме да започнете от {{level}}
placement.score: "Верни отговори: {{right}} от {{total}}"
placement.other: Избери друго ниво

path.power: Сила в съставянето на изречения
path.due: за преговор
path.growing: "Модели в процес на усвояване: {{number}}"
path.level-share: "Усвоени модели от {{level}}: {{done}} от {{total}}"
path.resume: Продължи · стъпка {{step}} от {{total}}
path.free-units: Първите три урока от A1 са безплатни.
path.show-free: Покажи ги
path.change-route: Смени езиците

status.locked: Заключен
status.premium: Премиум
status.available: Достъпен
status.in-progress: Започнат
status.completed: Завършен
status.skipped: Пропуснат

unit.locked: Завършете предишния урок, за да отключите този.
unit.leave: Запази и излез
unit.progress: Напредък
unit.review: Преговор на урока
unit.complete: Урокът е завършен!
unit.level-complete: Ниво {{level}} е завършено!
unit.accuracy: Точност
unit.sentences: Изречения
unit.words: Думи
unit.learned: Какво упражнихте
unit.almost: Още малко
unit.almost-why: За да завършите урока, са нужни {{needed}}. Още един преговор ще затвърди наученото.
unit.review-again: Преговори пак

match.title: Свържете думите
match.right: Съвпадат.
match.wrong: Тези две не съвпадат.

pattern.title: Нов модел
pattern.shape: Как се образува
pattern.example: Пример

build.title: Съставете изречението
build.answer: Вашият отговор
build.bank: Плочки
build.check: Провери
build.hint: Подсказка
build.hint-step: Подсказка {{step}} от 3
build.hint-role: "Следва: {{role}}"
build.hint-placed: Следващата плочка е {{word}}.
build.hint-done: Нищо не липсва. Проверете отговора си.
build.hint-extra: Изречението свършва преди {{word}}.
build.right: Вярно!
build.wrong: Не съвсем
build.wrong-at: Погледнете позиция {{position}}.
build.missing: Все още нещо липсва.
build.tries: "Оставащи опити: {{number}}"
build.solution: Ето решението
build.placed: Поставихте {{word}}.
build.removed: Махнахте {{word}}.
build.insert: Вмъкни пред {{word}}
build.tip: Задръжте плочка, за да видите значението ѝ. Докоснете между две плочки, за да вмъкнете друга там.
build.object: Отговорът ми беше верен
build.objected: Отбелязано. Този отговор няма да се брои за грешка и ще го намерите в настройките.

type.title: Напишете изречението
type.by-reading: Може да го напишете и на латиница.
type.show-tiles: Покажи плочките
type.accents: "Внимавайте с правописа: {{word}}"
type.other-form: "{{typed}} е друга форма. Вижте знаците към буквите."
type.other-word: В това изречение вместо {{typed}} има друга дума, затова отговорът не е оценен. Опитайте пак или покажете плочките.

listen.title: Съставете това, което чувате
listen.cannot: Не мога да слушам сега

find.title: "Докоснете тази част: {{role}}"

xray.button: Рентген
xray.title: Изречението на рентген
xray.meaning: Значение
xray.why: Защо е тук
xray.unsaid: Добре е да знаете
xray.also: Вярно е и така
xray.more: Покажи още
xray.clause.main: Главно изречение
xray.clause.adverbial: Подчинено изречение
xray.clause.relative: Определително изречение

word.form: Речникова форма
word.sentences: Изречения с тази дума

correct.title: Докоснете грешката
correct.choose: Изберете какво трябва да стои там
correct.not-here: Тази част е наред. Погледнете пак.

story.title: Разказ
story.tip: Докоснете изречение за превод и рентген.
story.question: Въпрос {{number}} от {{total}}
story.translate: Покажи превода
story.reread: Прочети разказа пак

speak.title: Кажете го на глас
speak.record: Запиши
speak.stop: Спри
speak.play: Прослушай
speak.recording: Записва се… до 15 секунди
speak.private: Записът остава на това устройство и се изтрива, когато излезете от приложението.
speak.reason: С микрофона можете да запишете изречение и да се чуете. Записите никога не напускат устройството ви.
speak.denied: Микрофонът е изключен
speak.open-settings: Отвори настройките
speak.browser-steps: Разрешете микрофона за този сайт в настройките на браузъра и опитайте пак.
speak.failed: Записът не се получи. Опитайте пак.
speak.no-voice: На това устройство няма глас за този език. Можете да добавите от настройките му за синтез на говор.

review.title: Преговор
review.empty: "Засега няма нищо. Следващ преговор: {{time}}"
review.none-yet: Още няма какво да преговаряте. Наученото в уроците ще се появява тук.
review.weakest: Упражни най-слабите модели
review.done: Преговорът приключи!
review.remaining: "Остават: {{number}}"
review.more: Продължи

words.title: Думи
words.search: Търсене на думи
words.empty: Тук ще се събират думите, които учите.
words.first-unit: Започни първия урок
words.strength: "Усвояване: {{box}} от 5"
words.due-now: Време е за преговор
words.due: "Следващ преговор: {{date}}"

patterns.title: Модели
patterns.search: Търсене на модели
patterns.practice: Упражни
patterns.mastered: Усвоен
patterns.growing: Усвоява се
patterns.new: Не е започнат

progress.title: Напредък
progress.power-how: Моделът е усвоен, когато в рамките на няколко дни си припомните и петте му изречения. По-високите нива носят повече сила.
progress.mastered: Усвоени модели
progress.units: Завършени уроци
progress.of: "{{done}} от {{total}}"
progress.days: Последните 30 дни
progress.streak_one: "{{count}} пореден ден"
progress.streak_other: "{{count}} поредни дни"
progress.studied: "Дни с упражнения: {{number}}"

paywall.title: Отключете целия курс
paywall.levels: Всички уроци от A1 до C2
paywall.routes: Всички езици във всяка посока
paywall.offline: Без интернет, без реклами и без профил
paywall.plan: Премиум, годишен
paywall.price: "{{price}} на година"
paywall.trial_one: Безплатно за {{count}} ден, после {{price}} на година.
paywall.trial_other: Безплатно за {{count}} дни, после {{price}} на година.
paywall.renewal: Абонаментът се подновява всяка година, докато не го прекратите. За да не бъдете таксувани, прекратете го от профила си в магазина поне 24 часа преди края на годината или на пробния период.
paywall.unavailable: Цената не е налична
paywall.buy: Купи
paywall.restore: Възстанови покупката
paywall.manage: Управление на абонамента
paywall.nothing: Не е намерен активен абонамент
paywall.pending: Покупката ви чака одобрение. Премиум ще се отключи веднага щом магазинът я потвърди.
paywall.failed: Магазинът не успя да изпълни заявката.
paywall.active: Премиум е активен
paywall.privacy: Политика за поверителност
paywall.terms: Условия за ползване

settings.title: Настройки
settings.routes: Вашите езици
settings.routes-note: Напредъкът се пази отделно за всяка двойка езици.
settings.add-route: Добави езици
settings.level: Начално ниво
settings.theme: Тема
settings.theme.light: Светла
settings.theme.dark: Тъмна
settings.theme.colourful: Цветна
settings.learning: Учене
settings.speaking: Упражнения за говорене
settings.readings: Произношение над думите
settings.typing: Писане на добре познатите изречения при преговор
settings.listening: Упражнения за слушане при преговор
settings.tile-speech: Изговаряне на плочката при докосване
settings.rate: Скорост на говора
settings.slower: По-бавно
settings.faster: По-бързо
settings.data: Вашите данни
settings.reset: Нулирай напредъка
settings.reset-ask: Да се нулира ли напредъкът за тези езици?
settings.reset-note: Уроците, преговорите и думите за тях ще бъдат изтрити. Това е необратимо.

objections.title: Отговори, които смятате за верни
objections.note: Те остават на това устройство, освен ако не ги експортирате.
objections.export: Експортирай списъка
objections.clear: Изчисти списъка

backup.export: Създай резервно копие
backup.import: Зареди резервно копие
backup.anki: Експортирай изречения за Anki
backup.ask: Да се замени ли напредъкът ви с това копие?
backup.made: Запазено на {{date}}
backup.summary: "Завършени уроци: {{units}} · Задачи за преговор: {{items}}"
backup.warning: Целият напредък на това устройство ще бъде заменен. Резервното копие не включва Премиум.
backup.confirm: Замени
backup.done: Резервното копие е заредено.
backup.cut-off: Това копие е непълно или повредено. Нищо не е променено.
backup.foreign: Този файл не е резервно копие от това приложение. Нищо не е променено.
backup.newer: Това копие е от по-нова версия. Първо обновете приложението. Нищо не е променено.
backup.too-large: Файлът е над 20 МБ, така че не може да е резервно копие. Нищо не е променено.
backup.failed: Файлът не можа да се отвори или запази.

about.title: За приложението
about.version: Версия {{version}}
about.privacy: Поверителност
about.privacy-text: Няма профили, реклами и събиране на статистика. Напредъкът и записите ви остават на това устройство и не влизат в облачните копия. За да прехвърлите напредъка си, създайте резервно копие от настройките.
about.course: Как е създаден курсът
about.course-text: Курсът е написан и проверен от езикови модели с изкуствен интелект. Не е преглеждан от носители на езиците, затова може да съдържа грешки.
about.checked: Доколко е проверен всеки език
about.reviews: "Независими проверки от модели: {{number}}"
about.blind-solve: Друг модел е решил част от упражненията, без да вижда отговорите.
about.spelled: Правописът е проверен с речник.
about.not-spelled: Няма надежден речник, с който да се провери правописът.
about.least-checked: "Най-малко проверени са тези езици: {{languages}}"
about.licences: Лицензи
about.licences-text: Текстът на курса е създаден за приложението. То използва следните проекти с отворен код.

storage.save-failed: Напредъкът ви не можа да се запази. Освободете място и опитайте пак.
storage.blocked: Този браузър блокира съхранението на данни, затова напредъкът ви ще се загуби, когато го затворите.
storage.damaged: Част от запазения напредък е повредена
storage.damaged-text: Можете да продължите с всичко, което още се чете, или да започнете отначало. Нищо не е изтрито.
storage.keep: Запази каквото се чете
storage.reset-keep-route: Нулирай, но запази езиците
storage.reset-all: Нулирай всичко
storage.newer: Напредъкът ви е запазен от по-нова версия на приложението. Обновете го, за да продължите. Нищо не е променено.

error.title: Нещо се обърка
error.text: Запазеният ви напредък е непокътнат.
error.not-found: Тази страница не съществува.
error.pack: Този език не можа да се зареди.
