action.continue: Далі
action.back: Назад
action.close: Закрити
action.cancel: Скасувати
action.retry: Ще раз
action.skip: Пропустити
action.start: Почати
action.listen: Слухати
action.listen-slowly: Слухати повільно
action.clear-search: Очистити пошук
action.home: До курсу
state.loading: Завантаження…
state.no-results: Нічого не знайдено. Спробуйте написати інакше.

role.subject: Підмет
role.verb: Дієслово
role.object: Додаток
role.complement: Іменна частина
role.time: Час
role.place: Місце
role.receiver: Адресат
role.topic: Тема
role.experiencer: Кого стосується
role.manner: Як або чому
role.link: Сполучне слово
role.other: Інше

context.by: говорить {{who}}
context.to: "адресат: {{who}}"
context.about: "про кого: {{who}}"
context.female: "{{name}} (ж)"
context.male: "{{name}} (ч)"
context.a-man: чоловік
context.a-woman: жінка
context.men: група чоловіків
context.women: група жінок
context.a-group: група людей
context.familiar: неформально
context.polite: ввічливо
context.inclusive: «ми» разом зі співрозмовником
context.exclusive: «ми» без співрозмовника

gloss.here: "{{literal}}, тут: {{sense}}"
why.now.first: Тут ця частина стоїть на початку.
why.now.last: Тут ця частина стоїть у кінці.
why.now.after: Тут ця частина стоїть після {{phrase}}.
why.usual.first: Частіше вона стоїть на початку.
why.usual.last: Частіше вона стоїть у кінці.
why.usual.after: Частіше вона стоїть після {{phrase}}.

route.title: Складайте зі слів речення
route.source: Моя мова
route.target: Мова, яку вивчаю
route.search: Пошук мови
route.same: Щоб продовжити, виберіть дві різні мови.

level.title: З чого хочете почати?
level.skipping: Попередні рівні буде позначено як пропущені. Їх усе одно можна пройти.
level.start: Почати з {{level}}
level.A1.name: Початковий
level.A1.can: Можу сказати прості речі про себе й повсякденне життя.
level.A2.name: Базовий
level.A2.can: Можу говорити про минуле, складати плани й пояснювати причини.
level.B1.name: Середній
level.B1.can: Можу пов’язувати думки, ставити умови й переказувати чужі слова.
level.B2.name: Вищий за середній
level.B2.can: Можу фантазувати, висловлювати жаль і обстоювати свою думку.
level.C1.name: Високий
level.C1.can: Можу наголосити на головному, зробити застереження й вести переговори.
level.C2.name: Досконалий
level.C2.can: Володію іронією, тактом, офіційним і художнім стилями.

placement.offer: Вагаєтеся? Складіть п’ять речень
placement.pass: Не знаю
placement.result: Радимо почати з {{level}}
placement.score: "Правильних відповідей: {{right}} з {{total}}"
placement.other: Вибрати інший рівень

path.power: Сила складання речень
path.due: на повторення
path.growing: "Конструкцій у процесі: {{number}}"
path.level-share: "Опановано конструкцій {{level}}: {{done}} з {{total}}"
path.resume: Продовжити · крок {{step}} з {{total}}
path.free-units: Перші три уроки A1 безплатні.
path.show-free: Показати
path.change-route: Змінити мови

status.locked: Закрито
status.premium: Преміум
status.available: Доступно
status.in-progress: Розпочато
status.completed: Пройдено
status.skipped: Пропущено

unit.locked: Щоб відкрити цей урок, пройдіть попередній.
unit.leave: Зберегти й вийти
unit.progress: Прогрес
unit.review: Повторення уроку
unit.complete: Урок пройдено!
unit.level-complete: Рівень {{level}} пройдено!
unit.accuracy: Точність
unit.sentences: Речення
unit.words: Слова
unit.learned: Що ви опрацювали
unit.almost: Ще трохи
unit.almost-why: Щоб пройти урок, потрібно {{needed}}. Ще одне повторення допоможе все закріпити.
unit.review-again: Повторити ще раз

match.title: Доберіть пари
match.right: Є пара.
match.wrong: Це не пара.

pattern.title: Нова конструкція
pattern.shape: Як вона побудована
pattern.example: Приклад

build.title: Складіть речення
build.answer: Ваша відповідь
build.bank: Картки
build.check: Перевірити
build.hint: Підказка
build.hint-step: Підказка {{step}} з 3
build.hint-role: "Далі йде: {{role}}"
build.hint-placed: Наступна картка — {{word}}.
build.hint-done: Усе на місці. Перевірте відповідь.
build.hint-extra: Речення закінчується перед {{word}}.
build.right: Правильно!
build.wrong: Не зовсім
build.wrong-at: Зверніть увагу на позицію {{position}}.
build.missing: Чогось іще бракує.
build.tries: "Залишилося спроб: {{number}}"
build.solution: Ось правильна відповідь
build.placed: Додано {{word}}.
build.removed: Прибрано {{word}}.
build.insert: Вставити перед {{word}}
build.tip: Утримуйте картку, щоб побачити значення. Торкніться між двома картками, щоб вставити туди ще одну.
build.object: Моя відповідь правильна
build.objected: Записано. Цю відповідь не буде зараховано як помилку. Її можна знайти в налаштуваннях.

type.title: Введіть речення
type.by-reading: Можна писати й латинкою.
type.show-tiles: Показати картки
type.accents: "Зверніть увагу на написання: {{word}}"
type.other-form: "{{typed}} — це інша форма. Придивіться до значків біля літер."
type.other-word: У цьому реченні вжито не {{typed}}, а інше слово, тому відповідь не оцінено. Спробуйте ще раз або відкрийте картки.

listen.title: Складіть почуте
listen.cannot: Не можу слухати

find.title: "Знайдіть цю частину: {{role}}"

xray.button: Розбір
xray.title: Розбір речення
xray.meaning: Значення
xray.why: Чому тут
xray.unsaid: Варто знати
xray.also: Теж правильно
xray.more: Показати більше
xray.clause.main: Головне речення
xray.clause.adverbial: Підрядне речення
xray.clause.relative: Означальне речення

word.form: Словникова форма
word.sentences: Речення з цим словом

correct.title: Знайдіть помилку
correct.choose: Виберіть, що тут має бути
correct.not-here: Тут усе гаразд. Пошукайте ще.

story.title: Історія
story.tip: Торкніться речення, щоб побачити переклад і розбір.
story.question: Запитання {{number}} з {{total}}
story.translate: Показати переклад
story.reread: Перечитати історію

speak.title: Скажіть уголос
speak.record: Записати
speak.stop: Зупинити
speak.play: Прослухати
speak.recording: Триває запис… до 15 секунд
speak.private: Запис залишається на цьому пристрої та видаляється, коли ви виходите із застосунку.
speak.reason: Мікрофон потрібен, щоб записати речення й послухати себе. Записи ніколи не залишають вашого пристрою.
speak.denied: Мікрофон вимкнено
speak.open-settings: Відкрити налаштування
speak.browser-steps: Дозвольте цьому сайту доступ до мікрофона в налаштуваннях браузера та спробуйте ще раз.
speak.failed: Не вдалося записати. Спробуйте ще раз.
speak.no-voice: На пристрої немає голосу для цієї мови. Його можна додати в налаштуваннях синтезу мовлення.

review.title: Повторення
review.empty: "Поки все. Наступне повторення: {{time}}"
review.none-yet: Поки немає чого повторювати. Тут з’являтиметься те, що ви вивчите на уроках.
review.weakest: Потренувати найслабші конструкції
review.done: Повторення завершено!
review.remaining: "Залишилося: {{number}}"
review.more: Продовжити

words.title: Слова
words.search: Пошук слів
words.empty: Тут збиратимуться слова, які ви вивчите.
words.first-unit: Почати перший урок
words.strength: "Засвоєння: {{box}} з 5"
words.due-now: Час повторити
words.due: "Наступне повторення: {{date}}"

patterns.title: Конструкції
patterns.search: Пошук конструкцій
patterns.practice: Потренуватися
patterns.mastered: Опановано
patterns.growing: У процесі
patterns.new: Не розпочато

progress.title: Прогрес
progress.power-how: Конструкцію опановано, коли ви протягом кількох днів пригадали всі п’ять її речень. Вищі рівні додають більше сили.
progress.mastered: Опановано конструкцій
progress.units: Пройдено уроків
progress.of: "{{done}} з {{total}}"
progress.days: Останні 30 днів
progress.streak_one: "{{count}} день поспіль"
progress.streak_few: "{{count}} дні поспіль"
progress.streak_many: "{{count}} днів поспіль"
progress.streak_other: "{{count}} дня поспіль"
progress.studied: "Днів із заняттями: {{number}}"

paywall.title: Відкрийте весь курс
paywall.levels: Усі уроки від A1 до C2
paywall.routes: Усі мови в будь-якому напрямку
paywall.offline: Без інтернету, реклами й реєстрації
paywall.plan: Преміум на рік
paywall.price: "{{price}} на рік"
paywall.trial_one: "{{count}} день безплатно, далі {{price}} на рік."
paywall.trial_few: "{{count}} дні безплатно, далі {{price}} на рік."
paywall.trial_many: "{{count}} днів безплатно, далі {{price}} на рік."
paywall.trial_other: "{{count}} дня безплатно, далі {{price}} на рік."
paywall.renewal: Підписка поновлюється щороку, доки ви її не скасуєте. Щоб уникнути списання коштів, скасуйте її в обліковому записі магазину щонайменше за 24 години до кінця року підписки або пробного періоду.
paywall.unavailable: Ціна недоступна
paywall.buy: Купити
paywall.restore: Відновити покупку
paywall.manage: Керувати підпискою
paywall.nothing: Активної підписки не знайдено
paywall.pending: Покупка очікує схвалення. Преміум відкриється, щойно магазин її підтвердить.
paywall.failed: Магазин не зміг виконати цю дію.
paywall.active: Преміум активовано
paywall.privacy: Політика конфіденційності
paywall.terms: Умови користування

settings.title: Налаштування
settings.routes: Ваші мови
settings.routes-note: Для кожної пари мов прогрес зберігається окремо.
settings.add-route: Додати мови
settings.level: Стартовий рівень
settings.theme: Тема
settings.theme.light: Світла
settings.theme.dark: Темна
settings.theme.colourful: Барвиста
settings.learning: Навчання
settings.speaking: Вправи на говоріння
settings.readings: Вимова над словами
settings.typing: Вводити добре засвоєні речення під час повторення
settings.listening: Вправи на слухання під час повторення
settings.tile-speech: Озвучувати картку після дотику
settings.rate: Темп мовлення
settings.slower: Повільніше
settings.faster: Швидше
settings.data: Ваші дані
settings.reset: Скинути прогрес
settings.reset-ask: Скинути прогрес для цих мов?
settings.reset-note: Їхні уроки, повторення та слова буде стерто. Цю дію не можна скасувати.

objections.title: Відповіді, які ви вважаєте правильними
objections.note: Вони залишаються на цьому пристрої, доки ви їх не експортуєте.
objections.export: Експортувати список
objections.clear: Очистити список

backup.export: Експортувати резервну копію
backup.import: Імпортувати резервну копію
backup.anki: Експортувати речення для Anki
backup.ask: Замінити ваш прогрес цією резервною копією?
backup.made: Збережено {{date}}
backup.summary: "Пройдено уроків: {{units}} · Завдань на повторення: {{items}}"
backup.warning: Увесь прогрес на цьому пристрої буде замінено. Преміум до резервної копії не входить.
backup.confirm: Замінити
backup.done: Резервну копію імпортовано.
backup.cut-off: Ця резервна копія неповна або пошкоджена. Нічого не змінено.
backup.foreign: Цей файл не є резервною копією цього застосунку. Нічого не змінено.
backup.newer: Цю копію створено в новішій версії. Спершу оновіть застосунок. Нічого не змінено.
backup.too-large: Файл більший за 20 МБ, тож це не резервна копія. Нічого не змінено.
backup.failed: Не вдалося відкрити або зберегти файл.

about.title: Про застосунок
about.version: Версія {{version}}
about.privacy: Конфіденційність
about.privacy-text: Тут немає облікових записів, реклами чи аналітики. Ваш прогрес і записи залишаються на цьому пристрої й не потрапляють у хмарні копії. Щоб перенести прогрес, експортуйте резервну копію в налаштуваннях.
about.course: Як створено курс
about.course-text: Курс написали й перевірили мовні моделі штучного інтелекту. Носії мови його не перевіряли, тож у ньому можуть бути помилки.
about.checked: Наскільки перевірено кожну мову
about.reviews: "Незалежних перевірок моделями: {{number}}"
about.blind-solve: Інша модель виконала вибірку вправ, не бачачи відповідей.
about.spelled: Правопис перевірено за словником.
about.not-spelled: Надійного словника для перевірки правопису не знайшлося.
about.least-checked: "Найменш перевірені мови: {{languages}}"
about.licences: Ліцензії
about.licences-text: Текст курсу створено саме для цього застосунку. У застосунку використано такі проєкти з відкритим кодом.

storage.save-failed: Не вдалося зберегти прогрес. Звільніть трохи місця та спробуйте ще раз.
storage.blocked: Цей браузер блокує сховище, тож після його закриття прогрес буде втрачено.
storage.damaged: Частину збереженого прогресу пошкоджено
storage.damaged-text: Можна продовжити з тим, що вдалося прочитати, або почати спочатку. Нічого не стерто.
storage.keep: Залишити те, що вціліло
storage.reset-keep-route: Скинути, але залишити мої мови
storage.reset-all: Скинути все
storage.newer: Ваш прогрес збережено в новішій версії застосунку. Оновіть його, щоб продовжити. Нічого не змінено.

error.title: Щось пішло не так
error.text: Збережений прогрес у безпеці.
error.not-found: Такої сторінки немає.
error.pack: Не вдалося завантажити цю мову.
