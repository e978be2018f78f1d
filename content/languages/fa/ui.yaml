action.continue: ادامه
action.back: بازگشت
action.close: بستن
action.cancel: لغو
action.retry: تلاش دوباره
action.skip: رد شدن
action.start: شروع
action.listen: شنیدن
action.listen-slowly: پخش آهسته
action.clear-search: پاک کردن جست‌وجو
action.home: بازگشت به مسیر
state.loading: در حال بارگیری…
state.no-results: چیزی پیدا نشد. املای دیگری را امتحان کنید.

role.subject: نهاد
role.verb: فعل
role.object: مفعول
role.complement: مسند
role.time: زمان
role.place: مکان
role.receiver: گیرنده
role.topic: مبتدا
role.experiencer: تجربه‌گر
role.manner: چگونه یا چرا
role.link: حرف ربط
role.other: سایر

context.by: "گوینده: {{who}}"
context.to: خطاب به {{who}}
context.about: دربارهٔ {{who}}
context.female: "{{name}} (زن)"
context.male: "{{name}} (مرد)"
context.a-man: یک مرد
context.a-woman: یک زن
context.men: چند مرد
context.women: چند زن
context.a-group: یک گروه
context.familiar: خودمانی
context.polite: مؤدبانه
context.inclusive: «ما» شامل مخاطب
context.exclusive: «ما» بدون مخاطب

gloss.here: "{{literal}}، اینجا: {{sense}}"
why.now.first: اینجا این بخش اول آمده است.
why.now.last: اینجا این بخش آخر آمده است.
why.now.after: اینجا این بخش بعد از {{phrase}} آمده است.
why.usual.first: معمولاً اول می‌آید.
why.usual.last: معمولاً آخر می‌آید.
why.usual.after: معمولاً بعد از {{phrase}} می‌آید.

route.title: با واژه‌ها جمله بسازید
route.source: زبان من
route.target: زبانی که یاد می‌گیرم
route.search: جست‌وجوی زبان
route.same: برای ادامه، دو زبان متفاوت انتخاب کنید.

level.title: از کجا می‌خواهید شروع کنید؟
level.skipping: سطح‌های قبلی «صرف‌نظرشده» علامت می‌خورند، اما همچنان می‌توانید آن‌ها را تمرین کنید.
level.start: شروع از {{level}}
level.A1.name: مبتدی
level.A1.can: می‌توانم دربارهٔ خودم و زندگی روزمره جمله‌های ساده بگویم.
level.A2.name: مقدماتی
level.A2.can: می‌توانم از گذشته بگویم، برنامه بریزم و دلیل بیاورم.
level.B1.name: متوسط
level.B1.can: می‌توانم مطالب را به هم ربط بدهم، شرط بگذارم و حرف دیگران را نقل کنم.
level.B2.name: فوق‌متوسط
level.B2.can: می‌توانم فرض کنم، از پشیمانی بگویم و استدلال کنم.
level.C1.name: پیشرفته
level.C1.can: می‌توانم بر نکته‌ای تأکید کنم، سنجیده نظر بدهم و مذاکره کنم.
level.C2.name: تسلط کامل
level.C2.can: می‌توانم با کنایه، با ظرافت و به سبک رسمی یا ادبی سخن بگویم.

placement.offer: مطمئن نیستید؟ پنج جمله را امتحان کنید
placement.pass: نمی‌دانم
placement.result: پیشنهاد می‌کنیم از {{level}} شروع کنید
placement.score: "پاسخ‌های درست: {{right}} از {{total}}"
placement.other: انتخاب سطح دیگر

path.power: توان جمله‌سازی
path.due: آمادهٔ مرور
path.growing: "الگوهای در حال یادگیری: {{number}}"
path.level-share: "الگوهای آموختهٔ {{level}}: {{done}} از {{total}}"
path.resume: ادامه · گام {{step}} از {{total}}
path.free-units: سه درس اول سطح A1 رایگان است.
path.show-free: نمایش درس‌ها
path.change-route: تغییر زبان‌ها

status.locked: قفل
status.premium: ویژه
status.available: در دسترس
status.in-progress: در حال انجام
status.completed: تمام‌شده
status.skipped: صرف‌نظرشده

unit.locked: برای باز شدن این درس، درس قبلی را تمام کنید.
unit.leave: ذخیره و خروج
unit.progress: پیشرفت
unit.review: مرور درس
unit.complete: درس تمام شد!
unit.level-complete: سطح {{level}} تمام شد!
unit.accuracy: دقت
unit.sentences: جمله‌ها
unit.words: واژه‌ها
unit.learned: آنچه تمرین کردید
unit.almost: چیزی نمانده
unit.almost-why: برای تمام کردن این درس باید به {{needed}} برسید. با یک مرور دیگر بهتر در ذهنتان می‌ماند.
unit.review-again: مرور دوباره

match.title: واژه‌ها را جفت کنید
match.right: جفت شد.
match.wrong: این دو جفت نیستند.

pattern.title: الگوی تازه
pattern.shape: ساختار
pattern.example: مثال

build.title: جمله را بسازید
build.answer: پاسخ شما
build.bank: کارت‌ها
build.check: بررسی
build.hint: راهنمایی
build.hint-step: راهنمایی {{step}} از ۳
build.hint-role: "بخش بعدی: {{role}}"
build.hint-placed: کارت بعدی {{word}} است.
build.hint-done: چیزی کم نیست. پاسختان را بررسی کنید.
build.hint-extra: جمله پیش از {{word}} تمام می‌شود.
build.right: درست است!
build.wrong: هنوز درست نیست
build.wrong-at: به جایگاه {{position}} نگاه کنید.
build.missing: هنوز چیزی کم است.
build.tries: "فرصت‌های باقی‌مانده: {{number}}"
build.solution: پاسخ درست
build.placed: کارت {{word}} گذاشته شد.
build.removed: کارت {{word}} برداشته شد.
build.insert: افزودن پیش از {{word}}
build.tip: برای دیدن معنی، انگشتتان را روی کارت نگه دارید. برای افزودن کارت میان دو کارت، بین آن‌ها بزنید.
build.object: پاسخم درست بود
build.objected: ثبت شد. این پاسخ غلط حساب نمی‌شود و در تنظیمات فهرست شده است.

type.title: جمله را بنویسید
type.by-reading: با حروف لاتین هم می‌توانید بنویسید.
type.show-tiles: نمایش کارت‌ها
type.accents: "به املا دقت کنید: {{word}}"
type.other-form: واژهٔ {{typed}} صورت دیگری است. به نشانه‌های حروفش دقت کنید.
type.other-word: در این جمله به‌جای {{typed}} واژهٔ دیگری آمده، برای همین پاسختان ارزیابی نشد. دوباره امتحان کنید یا کارت‌ها را ببینید.

listen.title: آنچه را می‌شنوید بسازید
listen.cannot: الان نمی‌توانم گوش کنم

find.title: "روی این بخش بزنید: {{role}}"

xray.button: تجزیه
xray.title: تجزیهٔ جمله
xray.meaning: معنی
xray.why: چرا اینجا
xray.unsaid: خوب است بدانید
xray.also: این‌ها هم درست است
xray.more: نمایش بیشتر
xray.clause.main: جملهٔ پایه
xray.clause.adverbial: جملهٔ پیرو
xray.clause.relative: جملهٔ موصولی

word.form: صورت لغت‌نامه‌ای
word.sentences: جمله‌های دارای این واژه

correct.title: روی اشتباه بزنید
correct.choose: صورت درست را انتخاب کنید
correct.not-here: این بخش درست است. دوباره نگاه کنید.

story.title: داستان
story.tip: برای دیدن ترجمه و تجزیه، روی جمله بزنید.
story.question: سؤال {{number}} از {{total}}
story.translate: نمایش ترجمه
story.reread: خواندن دوبارهٔ داستان

speak.title: بلند بگویید
speak.record: ضبط
speak.stop: توقف
speak.play: پخش
speak.recording: در حال ضبط… حداکثر ۱۵ ثانیه
speak.private: صدای شما در همین دستگاه می‌ماند و با خروج از برنامه پاک می‌شود.
speak.reason: با میکروفون می‌توانید جمله‌ای را ضبط کنید و صدای خودتان را بشنوید. صداها هرگز از دستگاه شما خارج نمی‌شوند.
speak.denied: میکروفون خاموش است
speak.open-settings: باز کردن تنظیمات
speak.browser-steps: در تنظیمات مرورگر به این سایت اجازهٔ استفاده از میکروفون بدهید و دوباره امتحان کنید.
speak.failed: ضبط انجام نشد. دوباره امتحان کنید.
speak.no-voice: این دستگاه برای این زبان صدایی ندارد. می‌توانید در تنظیمات تبدیل متن به گفتار صدایی اضافه کنید.

review.title: مرور
review.empty: "فعلاً مروری ندارید. مرور بعدی: {{time}}"
review.none-yet: هنوز چیزی برای مرور نیست. آنچه در درس‌ها یاد می‌گیرید اینجا مرور می‌شود.
review.weakest: تمرین ضعیف‌ترین الگوها
review.done: مرور تمام شد!
review.remaining: "باقی‌مانده: {{number}}"
review.more: ادامه

words.title: واژه‌ها
words.search: جست‌وجوی واژه
words.empty: واژه‌هایی که یاد می‌گیرید اینجا جمع می‌شوند.
words.first-unit: شروع درس اول
words.strength: تسلط {{box}} از ۵
words.due-now: وقت مرور است
words.due: "مرور بعدی: {{date}}"

patterns.title: الگوها
patterns.search: جست‌وجوی الگو
patterns.practice: تمرین این الگو
patterns.mastered: آموخته
patterns.growing: در حال یادگیری
patterns.new: شروع‌نشده

progress.title: پیشرفت
progress.power-how: وقتی هر پنج جملهٔ یک الگو را طی چند روز به یاد بیاورید، آن را آموخته‌اید. سطح‌های بالاتر توان بیشتری می‌دهند.
progress.mastered: الگوهای آموخته
progress.units: درس‌های تمام‌شده
progress.of: "{{done}} از {{total}}"
progress.days: ۳۰ روز گذشته
progress.streak_one: "{{count}} روز پیاپی"
progress.streak_other: "{{count}} روز پیاپی"
progress.studied: "روزهای تمرین: {{number}}"

paywall.title: کل دوره را باز کنید
paywall.levels: همهٔ درس‌ها، از A1 تا C2
paywall.routes: همهٔ زبان‌ها، از هر زبان به هر زبان
paywall.offline: آفلاین، بدون تبلیغ و بدون حساب کاربری
paywall.plan: اشتراک ویژهٔ سالانه
paywall.price: سالی {{price}}
paywall.trial_one: "{{count}} روز رایگان، سپس سالی {{price}}."
paywall.trial_other: "{{count}} روز رایگان، سپس سالی {{price}}."
paywall.renewal: اشتراک تا وقتی لغوش نکنید هر سال تمدید می‌شود. برای اینکه مبلغی کسر نشود، دست‌کم ۲۴ ساعت پیش از پایان سال اشتراک یا دورهٔ آزمایشی، آن را در حساب فروشگاه لغو کنید.
paywall.unavailable: قیمت در دسترس نیست
paywall.buy: خرید
paywall.restore: بازیابی خرید
paywall.manage: مدیریت اشتراک
paywall.nothing: اشتراک فعالی پیدا نشد
paywall.pending: خرید شما در انتظار تأیید است. اشتراک ویژه به‌محض تأیید فروشگاه فعال می‌شود.
paywall.failed: فروشگاه نتوانست این کار را انجام دهد.
paywall.active: اشتراک ویژه فعال است
paywall.privacy: سیاست حریم خصوصی
paywall.terms: شرایط استفاده

settings.title: تنظیمات
settings.routes: زبان‌های شما
settings.routes-note: پیشرفت هر جفت زبان جداگانه نگه داشته می‌شود.
settings.add-route: افزودن زبان
settings.level: سطح شروع
settings.theme: پوسته
settings.theme.light: روشن
settings.theme.dark: تیره
settings.theme.colourful: رنگارنگ
settings.learning: یادگیری
settings.speaking: تمرین‌های گفتاری
settings.readings: تلفظ بالای واژه‌ها
settings.typing: نوشتن جمله‌های آموخته در مرور
settings.listening: تمرین‌های شنیداری در مرور
settings.tile-speech: خواندن کارت هنگام لمس
settings.rate: سرعت گفتار
settings.slower: آهسته‌تر
settings.faster: تندتر
settings.data: داده‌های شما
settings.reset: بازنشانی پیشرفت
settings.reset-ask: پیشرفت این زبان‌ها بازنشانی شود؟
settings.reset-note: درس‌ها، مرورها و واژه‌های آن‌ها پاک می‌شود. این کار برگشت‌پذیر نیست.

objections.title: پاسخ‌هایی که به نظرتان درست بود
objections.note: تا وقتی از آن‌ها خروجی نگیرید، در همین دستگاه می‌مانند.
objections.export: خروجی از فهرست
objections.clear: پاک کردن فهرست

backup.export: تهیهٔ نسخهٔ پشتیبان
backup.import: بازیابی نسخهٔ پشتیبان
backup.anki: خروجی جمله‌ها برای Anki
backup.ask: این نسخهٔ پشتیبان جایگزین پیشرفت شما شود؟
backup.made: ذخیره‌شده در {{date}}
backup.summary: "درس‌های تمام‌شده: {{units}}، موارد مرور: {{items}}"
backup.warning: همهٔ پیشرفت ذخیره‌شده در این دستگاه جایگزین می‌شود. نسخهٔ پشتیبان شامل اشتراک ویژه نیست.
backup.confirm: جایگزینی
backup.done: نسخهٔ پشتیبان بازیابی شد.
backup.cut-off: این نسخهٔ پشتیبان ناقص یا خراب است. چیزی تغییر نکرد.
backup.foreign: این فایل نسخهٔ پشتیبان این برنامه نیست. چیزی تغییر نکرد.
backup.newer: این پشتیبان با نسخهٔ جدیدتری تهیه شده است. اول برنامه را به‌روز کنید. چیزی تغییر نکرد.
backup.too-large: حجم این فایل بیش از ۲۰ مگابایت است، پس نسخهٔ پشتیبان نیست. چیزی تغییر نکرد.
backup.failed: فایل باز یا ذخیره نشد.

about.title: درباره
about.version: نسخهٔ {{version}}
about.privacy: حریم خصوصی
about.privacy-text: حساب کاربری، تبلیغ یا آمارگیری در کار نیست. پیشرفت و صداهای شما در همین دستگاه می‌ماند و در پشتیبان‌های ابری ذخیره نمی‌شود. برای انتقال پیشرفتتان، از تنظیمات نسخهٔ پشتیبان بگیرید.
about.course: این دوره چگونه ساخته شد
about.course-text: این دوره را مدل‌های زبانی هوش مصنوعی نوشته و بازبینی کرده‌اند. هیچ گویشور بومی آن را بازبینی نکرده است، پس ممکن است اشتباه داشته باشد.
about.checked: هر زبان تا چه حد بررسی شده است
about.reviews: "بازبینی‌های مستقل با مدل: {{number}}"
about.blind-solve: مدل دیگری نمونه‌ای از تمرین‌هایش را بدون دیدن پاسخ‌ها حل کرده است.
about.spelled: املای آن با لغت‌نامه بررسی شده است.
about.not-spelled: لغت‌نامهٔ معتبری برای بررسی املای آن در دسترس نبود.
about.least-checked: "این زبان‌ها کمتر از بقیه بررسی شده‌اند: {{languages}}"
about.licences: مجوزها
about.licences-text: متن دوره متعلق به خود برنامه است. برنامه با این آثار متن‌باز ساخته شده است.

storage.save-failed: پیشرفت شما ذخیره نشد. کمی فضا خالی کنید و دوباره امتحان کنید.
storage.blocked: این مرورگر اجازهٔ ذخیره نمی‌دهد، پس با بستن آن پیشرفتتان از بین می‌رود.
storage.damaged: بخشی از پیشرفت ذخیره‌شده خراب شده است
storage.damaged-text: می‌توانید با بخش‌های سالم ادامه دهید یا از نو شروع کنید. چیزی پاک نشده است.
storage.keep: نگه داشتن بخش‌های سالم
storage.reset-keep-route: بازنشانی با حفظ زبان‌ها
storage.reset-all: بازنشانی همه‌چیز
storage.newer: پیشرفت شما با نسخهٔ جدیدتری از برنامه ذخیره شده است. برای ادامه، برنامه را به‌روز کنید. چیزی تغییر نکرد.

error.title: مشکلی پیش آمد
error.text: پیشرفت ذخیره‌شدهٔ شما محفوظ است.
error.not-found: این صفحه وجود ندارد.
error.pack: این زبان بارگیری نشد.
