action.continue: Далее
action.back: Назад
action.close: Закрыть
action.cancel: Отмена
action.retry: Повторить
action.skip: Пропустить
action.start: Начать
action.listen: Слушать
action.listen-slowly: Слушать медленно
action.clear-search: Очистить поиск
action.home: К урокам
state.loading: Загрузка…
state.no-results: Ничего не найдено. Попробуйте написать иначе.

role.subject: Подлежащее
role.verb: Сказуемое
role.object: Дополнение
role.complement: Именная часть
role.time: Время
role.place: Место
role.receiver: Адресат
role.topic: Тема
role.experiencer: Кого касается
role.manner: Как или почему
role.link: Связующее слово
role.other: Прочее

context.by: "говорит: {{who}}"
context.to: "кому: {{who}}"
context.about: "о ком: {{who}}"
context.female: "{{name}} (ж)"
context.male: "{{name}} (м)"
context.a-man: мужчина
context.a-woman: женщина
context.men: мужчины
context.women: женщины
context.a-group: группа людей
context.familiar: неформально
context.polite: вежливо
context.inclusive: «мы» включает собеседника
context.exclusive: «мы» без собеседника

gloss.here: "{{literal}}, здесь: {{sense}}"
why.now.first: Здесь эта часть стоит в начале.
why.now.last: Здесь эта часть стоит в конце.
why.now.after: Здесь эта часть стоит после {{phrase}}.
why.usual.first: Чаще она стоит в начале.
why.usual.last: Чаще она стоит в конце.
why.usual.after: Чаще она стоит после {{phrase}}.

route.title: Превращайте слова в предложения
route.source: Мой язык
route.target: Я учу
route.search: Поиск языка
route.same: Чтобы продолжить, выберите два разных языка.

level.title: С чего хотите начать?
level.skipping: Предыдущие уровни будут отмечены как пропущенные. К ним можно вернуться.
level.start: Начать с {{level}}
level.A1.name: Начальный
level.A1.can: Я могу простыми словами рассказать о себе и своей жизни.
level.A2.name: Базовый
level.A2.can: Я могу говорить о прошлом, строить планы и объяснять причины.
level.B1.name: Средний
level.B1.can: Я могу связывать мысли, ставить условия и передавать чужие слова.
level.B2.name: Выше среднего
level.B2.can: Я могу предполагать, выражать сожаление и отстаивать своё мнение.
level.C1.name: Продвинутый
level.C1.can: Я могу расставлять акценты, делать оговорки и вести переговоры.
level.C2.name: В совершенстве
level.C2.can: Мне доступны ирония, такт, официальный и книжный стиль.

placement.offer: Не уверены? Соберите пять предложений
placement.pass: Не знаю
placement.result: Советуем начать с {{level}}
placement.score: "Верных ответов: {{right}} из {{total}}"
placement.other: Выбрать другой уровень

path.power: Мастерство построения фраз
path.due: на повторение
path.growing: "Конструкций в работе: {{number}}"
path.level-share: "Освоено конструкций {{level}}: {{done}} из {{total}}"
path.resume: Продолжить · шаг {{step}} из {{total}}
path.free-units: Первые три урока A1 бесплатны.
path.show-free: Показать
path.change-route: Сменить языки

status.locked: Закрыт
status.premium: Премиум
status.available: Доступен
status.in-progress: Начат
status.completed: Пройден
status.skipped: Пропущен

unit.locked: Чтобы открыть этот урок, пройдите предыдущий.
unit.leave: Сохранить и выйти
unit.progress: Прогресс
unit.review: Повторение урока
unit.complete: Урок пройден!
unit.level-complete: Уровень {{level}} пройден!
unit.accuracy: Точность
unit.sentences: Предложения
unit.words: Слова
unit.learned: Что вы отработали
unit.almost: Почти получилось
unit.almost-why: Чтобы пройти урок, нужно набрать {{needed}}. Повторите ещё раз, и всё запомнится.
unit.review-again: Повторить ещё раз

match.title: Найдите пары
match.right: Это пара.
match.wrong: Эти слова не пара.

pattern.title: Новая конструкция
pattern.shape: Как она строится
pattern.example: Пример

build.title: Соберите предложение
build.answer: Ваш ответ
build.bank: Карточки
build.check: Проверить
build.hint: Подсказка
build.hint-step: Подсказка {{step}} из 3
build.hint-role: "Дальше: {{role}}"
build.hint-placed: Следующая карточка — {{word}}.
build.hint-done: Всё на месте. Проверьте ответ.
build.hint-extra: Предложение заканчивается перед {{word}}.
build.right: Верно!
build.wrong: Не совсем
build.wrong-at: Посмотрите на позицию {{position}}.
build.missing: Чего-то ещё не хватает.
build.tries: "Осталось попыток: {{number}}"
build.solution: Вот правильный ответ
build.placed: Карточка {{word}} добавлена.
build.removed: Карточка {{word}} убрана.
build.insert: Вставить перед {{word}}
build.tip: Удерживайте карточку, чтобы увидеть значение. Нажмите между двумя карточками, чтобы вставить туда новую.
build.object: Мой ответ верный
build.objected: Принято. Этот ответ не будет считаться ошибкой. Его можно найти в настройках.

type.title: Напишите предложение
type.by-reading: Можно писать и латиницей.
type.show-tiles: Показать карточки
type.accents: "Обратите внимание на написание: {{word}}"
type.other-form: "{{typed}} — это другая форма. Посмотрите на значки у букв."
type.other-word: В этом предложении вместо {{typed}} другое слово, поэтому ответ не оценён. Попробуйте ещё раз или откройте карточки.

listen.title: Соберите то, что услышите
listen.cannot: Не могу слушать

find.title: "Нажмите на эту часть: {{role}}"

xray.button: Разбор
xray.title: Разбор предложения
xray.meaning: Значение
xray.why: Почему здесь
xray.unsaid: Полезно знать
xray.also: Тоже верно
xray.more: Показать ещё
xray.clause.main: Главная часть
xray.clause.adverbial: Зависимая часть
xray.clause.relative: Определительная часть

word.form: Словарная форма
word.sentences: Предложения с этим словом

correct.title: Нажмите на ошибку
correct.choose: Выберите верный вариант
correct.not-here: Здесь всё верно. Поищите ещё.

story.title: История
story.tip: Нажмите на предложение, чтобы увидеть перевод и разбор.
story.question: Вопрос {{number}} из {{total}}
story.translate: Показать перевод
story.reread: Перечитать историю

speak.title: Произнесите вслух
speak.record: Записать
speak.stop: Стоп
speak.play: Прослушать
speak.recording: Идёт запись… до 15 секунд
speak.private: Запись остаётся на этом устройстве и удаляется, когда вы выходите из приложения.
speak.reason: Микрофон нужен, чтобы записать предложение и послушать себя. Записи никуда не отправляются.
speak.denied: Нет доступа к микрофону
speak.open-settings: Открыть настройки
speak.browser-steps: Разрешите этому сайту доступ к микрофону в настройках браузера и попробуйте ещё раз.
speak.failed: Не удалось сделать запись. Попробуйте ещё раз.
speak.no-voice: На устройстве нет голоса для этого языка. Его можно добавить в настройках синтеза речи.

review.title: Повторение
review.empty: "Пока повторять нечего. Следующее повторение: {{time}}"
review.none-yet: Повторять пока нечего. Здесь появится то, что вы выучите на уроках.
review.weakest: Отработать трудные конструкции
review.done: Повторение окончено!
review.remaining: "Осталось повторить: {{number}}"
review.more: Продолжить

words.title: Слова
words.search: Поиск слов
words.empty: Здесь будут собираться выученные слова.
words.first-unit: Начать первый урок
words.strength: Усвоено на {{box}} из 5
words.due-now: Пора повторить
words.due: "Следующее повторение: {{date}}"

patterns.title: Конструкции
patterns.search: Поиск конструкций
patterns.practice: Отработать
patterns.mastered: Освоена
patterns.growing: В работе
patterns.new: Не начата

progress.title: Прогресс
progress.power-how: Конструкция освоена, если вы в течение нескольких дней вспоминали все пять её предложений. Чем выше уровень, тем больше очков мастерства.
progress.mastered: Освоено конструкций
progress.units: Пройдено уроков
progress.of: "{{done}} из {{total}}"
progress.days: Последние 30 дней
progress.streak_one: "{{count}} день подряд"
progress.streak_few: "{{count}} дня подряд"
progress.streak_many: "{{count}} дней подряд"
progress.streak_other: "{{count}} дня подряд"
progress.studied: "Дней с занятиями: {{number}}"

paywall.title: Откройте весь курс
paywall.levels: Все уроки от A1 до C2
paywall.routes: Все языки в любом направлении
paywall.offline: Без интернета, рекламы и регистрации
paywall.plan: Премиум на год
paywall.price: "{{price}} в год"
paywall.trial_one: "{{count}} день бесплатно, затем {{price}} в год."
paywall.trial_few: "{{count}} дня бесплатно, затем {{price}} в год."
paywall.trial_many: "{{count}} дней бесплатно, затем {{price}} в год."
paywall.trial_other: "{{count}} дня бесплатно, затем {{price}} в год."
paywall.renewal: Подписка продлевается каждый год, пока вы её не отмените. Чтобы избежать списания, отмените её в аккаунте магазина не позднее чем за 24 часа до конца оплаченного года или пробного периода.
paywall.unavailable: Цена недоступна
paywall.buy: Купить
paywall.restore: Восстановить покупку
paywall.manage: Управлять подпиской
paywall.nothing: Активная подписка не найдена
paywall.pending: Покупка ожидает подтверждения. Премиум откроется, как только магазин её подтвердит.
paywall.failed: Магазину не удалось выполнить операцию.
paywall.active: Премиум активен
paywall.privacy: Политика конфиденциальности
paywall.terms: Условия использования

settings.title: Настройки
settings.routes: Ваши языки
settings.routes-note: У каждой пары языков свой прогресс.
settings.add-route: Добавить языки
settings.level: Стартовый уровень
settings.theme: Тема
settings.theme.light: Светлая
settings.theme.dark: Тёмная
settings.theme.colourful: Яркая
settings.learning: Обучение
settings.speaking: Устные задания
settings.readings: Произношение над словами
settings.typing: Писать знакомые предложения при повторении
settings.listening: Задания на слух при повторении
settings.tile-speech: Озвучивать карточки при нажатии
settings.rate: Скорость речи
settings.slower: Медленнее
settings.faster: Быстрее
settings.data: Ваши данные
settings.reset: Сбросить прогресс
settings.reset-ask: Сбросить прогресс для этих языков?
settings.reset-note: Пройденные уроки, повторения и слова будут удалены. Отменить это нельзя.

objections.title: Ответы, которые вы считаете верными
objections.note: Они хранятся только на этом устройстве, пока вы их не экспортируете.
objections.export: Экспортировать список
objections.clear: Очистить список

backup.export: Сохранить резервную копию
backup.import: Загрузить резервную копию
backup.anki: Экспорт предложений для Anki
backup.ask: Заменить ваш прогресс этой копией?
backup.made: "Дата сохранения: {{date}}"
backup.summary: "Пройдено уроков: {{units}} · На повторении: {{items}}"
backup.warning: Весь прогресс на этом устройстве будет заменён. Премиум в резервную копию не входит.
backup.confirm: Заменить
backup.done: Резервная копия загружена.
backup.cut-off: Эта копия неполная или повреждена. Ничего не изменилось.
backup.foreign: Этот файл — не резервная копия приложения. Ничего не изменилось.
backup.newer: Эта копия создана в более новой версии. Сначала обновите приложение. Ничего не изменилось.
backup.too-large: Файл больше 20 МБ, поэтому он не может быть резервной копией. Ничего не изменилось.
backup.failed: Не удалось открыть или сохранить файл.

about.title: О приложении
about.version: Версия {{version}}
about.privacy: Конфиденциальность
about.privacy-text: Здесь нет аккаунтов, рекламы и аналитики. Прогресс и записи остаются на этом устройстве и не попадают в облачные копии. Чтобы перенести прогресс, сохраните резервную копию в настройках.
about.course: Как создавался курс
about.course-text: Курс написан и проверен языковыми моделями ИИ. Носители языка его не проверяли, поэтому в нём возможны ошибки.
about.checked: Насколько проверен каждый язык
about.reviews: "Независимых проверок моделями: {{number}}"
about.blind-solve: Другая модель решила часть упражнений, не видя ответов.
about.spelled: Орфография проверена по словарю.
about.not-spelled: Надёжного словаря для проверки орфографии не нашлось.
about.least-checked: "Меньше всего проверены эти языки: {{languages}}"
about.licences: Лицензии
about.licences-text: Текст курса создан для этого приложения. В приложении используются эти проекты с открытым кодом.

storage.save-failed: Не удалось сохранить прогресс. Освободите место и повторите попытку.
storage.blocked: Браузер блокирует хранилище, поэтому после его закрытия прогресс будет потерян.
storage.damaged: Часть сохранённого прогресса повреждена
storage.damaged-text: Можно продолжить с тем, что уцелело, или начать заново. Ничего не удалено.
storage.keep: Оставить то, что уцелело
storage.reset-keep-route: Сбросить, но оставить языки
storage.reset-all: Сбросить всё
storage.newer: Прогресс сохранён в более новой версии приложения. Обновите его, чтобы продолжить. Ничего не изменилось.

error.title: Что-то пошло не так
error.text: Сохранённый прогресс не пострадал.
error.not-found: Такой страницы нет.
error.pack: Не удалось загрузить этот язык.
