action.continue: جاری رکھیں
action.back: واپس
action.close: بند کریں
action.cancel: منسوخ
action.retry: دوبارہ
action.skip: چھوڑیں
action.start: شروع کریں
action.listen: سنیں
action.listen-slowly: آہستہ سنیں
action.clear-search: تلاش صاف کریں
action.home: کورس پر واپس
state.loading: لوڈ ہو رہا ہے…
state.no-results: کچھ نہیں ملا۔ ہجے بدل کر دیکھیں۔

role.subject: فاعل
role.verb: فعل
role.object: مفعول
role.complement: خبر
role.time: وقت
role.place: جگہ
role.receiver: پانے والا
role.topic: موضوع
role.experiencer: متعلقہ شخص
role.manner: کیسے یا کیوں
role.link: ربط
role.other: دیگر

context.by: "متکلم: {{who}}"
context.to: "مخاطب: {{who}}"
context.about: "ذکر: {{who}}"
context.female: "{{name}} (خاتون)"
context.male: "{{name}} (مرد)"
context.a-man: ایک مرد
context.a-woman: ایک خاتون
context.men: کچھ مرد
context.women: کچھ خواتین
context.a-group: کچھ لوگ
context.familiar: بے تکلف
context.polite: باادب
context.inclusive: ”ہم“ میں مخاطب شامل ہے
context.exclusive: ”ہم“ میں مخاطب شامل نہیں

gloss.here: "{{literal}}، یہاں: {{sense}}"
why.now.first: یہاں یہ حصہ شروع میں آیا ہے۔
why.now.last: یہاں یہ حصہ آخر میں آیا ہے۔
why.now.after: یہاں یہ حصہ {{phrase}} کے بعد آیا ہے۔
why.usual.first: زیادہ تر یہ شروع میں آتا ہے۔
why.usual.last: زیادہ تر یہ آخر میں آتا ہے۔
why.usual.after: زیادہ تر یہ {{phrase}} کے بعد آتا ہے۔

route.title: لفظوں سے جملے بنائیں
route.source: میری زبان
route.target: مجھے سیکھنی ہے
route.search: زبان تلاش کریں
route.same: آگے بڑھنے کے لیے دو مختلف زبانیں چنیں۔

level.title: کہاں سے شروع کرنا ہے؟
level.skipping: پچھلے درجے چھوڑے ہوئے شمار ہوں گے۔ آپ انہیں پھر بھی کر سکتے ہیں۔
level.start: "{{level}} سے شروع کریں"
level.A1.name: ابتدائی
level.A1.can: مجھے اپنے اور روزمرہ زندگی کے بارے میں سادہ باتیں کہنا آتا ہے۔
level.A2.name: بنیادی
level.A2.can: مجھے ماضی کی بات کرنا، منصوبے بنانا اور وجہ بتانا آتا ہے۔
level.B1.name: درمیانہ
level.B1.can: مجھے خیالات جوڑنا، شرط بیان کرنا اور دوسروں کی بات نقل کرنا آتا ہے۔
level.B2.name: درمیانے سے اوپر
level.B2.can: مجھے فرضی بات کہنا، افسوس ظاہر کرنا اور دلیل دینا آتا ہے۔
level.C1.name: اعلیٰ
level.C1.can: مجھے بات پر زور دینا، نپی تلی رائے دینا اور معاملہ طے کرنا آتا ہے۔
level.C2.name: عبور
level.C2.can: مجھے طنز، سلیقے اور رسمی یا ادبی اسلوب سے کام لینا آتا ہے۔

placement.offer: یقین نہیں؟ پانچ جملے آزمائیں
placement.pass: معلوم نہیں
placement.result: ہمارا مشورہ ہے کہ {{level}} سے شروع کریں
placement.score: "درست جواب: {{total}} میں سے {{right}}"
placement.other: کوئی اور درجہ چنیں

path.power: جملہ سازی کی طاقت
path.due: دہرائی کے لیے
path.growing: "زیرِ مشق سانچے: {{number}}"
path.level-share: "درجہ {{level}} کے پختہ سانچے: {{total}} میں سے {{done}}"
path.resume: جاری رکھیں · مرحلہ {{step}} از {{total}}
path.free-units: درجہ A1 کے پہلے تین سبق مفت ہیں۔
path.show-free: دکھائیں
path.change-route: زبانیں بدلیں

status.locked: مقفل
status.premium: پریمیم
status.available: دستیاب
status.in-progress: جاری
status.completed: مکمل
status.skipped: چھوڑا گیا

unit.locked: اسے کھولنے کے لیے پچھلا سبق مکمل کریں۔
unit.leave: محفوظ کر کے نکلیں
unit.progress: پیش رفت
unit.review: سبق کی دہرائی
unit.complete: سبق مکمل!
unit.level-complete: درجہ {{level}} مکمل!
unit.accuracy: درستی
unit.sentences: جملے
unit.words: الفاظ
unit.learned: آپ نے ان کی مشق کی
unit.almost: بس تھوڑا سا اور
unit.almost-why: یہ سبق مکمل کرنے کے لیے {{needed}} درکار ہے۔ ایک اور دہرائی سے یہ پکا ہو جائے گا۔
unit.review-again: پھر دہرائیں

match.title: الفاظ ملائیں
match.right: جوڑا مل گیا۔
match.wrong: ان دونوں کا جوڑا نہیں بنتا۔

pattern.title: نیا سانچہ
pattern.shape: یہ کیسے بنتا ہے
pattern.example: مثال

build.title: جملہ بنائیں
build.answer: آپ کا جواب
build.bank: کارڈ
build.check: جانچیں
build.hint: اشارہ
build.hint-step: اشارہ {{step}} از 3
build.hint-role: "اگلا حصہ: {{role}}"
build.hint-placed: اگلا کارڈ {{word}} ہے۔
build.hint-done: کچھ باقی نہیں۔ اپنا جواب جانچیں۔
build.hint-extra: جملہ {{word}} سے پہلے ختم ہو جاتا ہے۔
build.right: درست!
build.wrong: کچھ کسر رہ گئی
build.wrong-at: جگہ نمبر {{position}} دیکھیں۔
build.missing: ابھی کچھ باقی ہے۔
build.tries: "باقی کوششیں: {{number}}"
build.solution: درست جواب یہ ہے
build.placed: "{{word}} رکھ دیا۔"
build.removed: "{{word}} ہٹا دیا۔"
build.insert: "{{word}} سے پہلے رکھیں"
build.tip: معنی دیکھنے کے لیے کارڈ دبائے رکھیں۔ دو کارڈوں کے بیچ کارڈ رکھنے کے لیے وہاں ٹیپ کریں۔
build.object: میرا جواب درست تھا
build.objected: نوٹ کر لیا۔ یہ جواب غلط شمار نہیں ہوگا اور ترتیبات میں درج ہے۔

type.title: جملہ ٹائپ کریں
type.by-reading: آپ رومن حروف میں بھی لکھ سکتے ہیں۔
type.show-tiles: کارڈ دکھائیں
type.accents: "ہجوں پر دھیان دیں: {{word}}"
type.other-form: "{{typed}} دوسری شکل ہے۔ اس کے حروف کی علامتیں دیکھیں۔"
type.other-word: اس جملے میں {{typed}} کی جگہ کوئی اور لفظ ہے، اس لیے جواب جانچا نہیں گیا۔ دوبارہ کوشش کریں یا کارڈ دیکھیں۔

listen.title: سن کر جملہ بنائیں
listen.cannot: ابھی سننا ممکن نہیں

find.title: "اس حصے پر ٹیپ کریں: {{role}}"

xray.button: ایکس رے
xray.title: جملے کا ایکس رے
xray.meaning: معنی
xray.why: یہاں کیوں
xray.unsaid: کام کی بات
xray.also: یہ بھی درست
xray.more: مزید دکھائیں
xray.clause.main: اصل فقرہ
xray.clause.adverbial: تابع فقرہ
xray.clause.relative: توصیفی فقرہ

word.form: بنیادی شکل
word.sentences: اس لفظ والے جملے

correct.title: غلطی پر ٹیپ کریں
correct.choose: چنیں کہ یہاں کیا آئے گا
correct.not-here: یہ حصہ ٹھیک ہے۔ دوبارہ دیکھیں۔

story.title: کہانی
story.tip: ترجمے اور ایکس رے کے لیے جملے پر ٹیپ کریں۔
story.question: سوال {{number}} از {{total}}
story.translate: ترجمہ دکھائیں
story.reread: کہانی دوبارہ پڑھیں

speak.title: بلند آواز سے بولیں
speak.record: ریکارڈ
speak.stop: روکیں
speak.play: سنیں
speak.recording: ریکارڈنگ جاری… 15 سیکنڈ تک
speak.private: آپ کی ریکارڈنگ اسی ڈیوائس پر رہتی ہے اور ایپ سے نکلنے پر حذف ہو جاتی ہے۔
speak.reason: مائیکروفون سے آپ جملہ ریکارڈ کر کے اپنی آواز سن سکتے ہیں۔ ریکارڈنگ کبھی ڈیوائس سے باہر نہیں جاتی۔
speak.denied: مائیکروفون بند ہے
speak.open-settings: ترتیبات کھولیں
speak.browser-steps: براؤزر کی ترتیبات میں اس سائٹ کو مائیکروفون کی اجازت دیں، پھر دوبارہ کوشش کریں۔
speak.failed: ریکارڈنگ نہیں ہو سکی۔ دوبارہ کوشش کریں۔
speak.no-voice: اس ڈیوائس میں اس زبان کی آواز نہیں ہے۔ آپ اسے ٹیکسٹ ٹو اسپیچ کی ترتیبات میں شامل کر سکتے ہیں۔

review.title: دہرائی
review.empty: "ابھی کچھ باقی نہیں — اگلی دہرائی: {{time}}"
review.none-yet: ابھی دہرانے کو کچھ نہیں۔ جو آپ سبق میں سیکھیں گے، وہ یہاں آئے گا۔
review.weakest: اپنے کمزور سانچوں کی مشق کریں
review.done: دہرائی مکمل!
review.remaining: "ابھی باقی: {{number}}"
review.more: جاری رکھیں

words.title: الفاظ
words.search: لفظ تلاش کریں
words.empty: آپ کے سیکھے ہوئے الفاظ یہاں جمع ہوں گے۔
words.first-unit: پہلا سبق شروع کریں
words.strength: پختگی 5 میں سے {{box}}
words.due-now: ابھی دہرائیں
words.due: "اگلی دہرائی: {{date}}"

patterns.title: سانچے
patterns.search: سانچہ تلاش کریں
patterns.practice: مشق کریں
patterns.mastered: پختہ
patterns.growing: زیرِ مشق
patterns.new: شروع نہیں ہوا

progress.title: پیش رفت
progress.power-how: سانچہ تب پختہ ہوتا ہے جب آپ کئی دنوں میں اس کے پانچوں جملے یاد سے بنا لیں۔ اونچے درجوں سے زیادہ طاقت ملتی ہے۔
progress.mastered: پختہ سانچے
progress.units: مکمل اسباق
progress.of: "{{total}} میں سے {{done}}"
progress.days: پچھلے 30 دن
progress.streak_one: لگاتار {{count}} دن
progress.streak_other: لگاتار {{count}} دن
progress.studied: "مشق کے دن: {{number}}"

paywall.title: پورا کورس کھولیں
paywall.levels: ہر سبق، A1 سے C2 تک
paywall.routes: کسی بھی زبان سے کوئی بھی زبان
paywall.offline: آف لائن، اشتہارات اور اکاؤنٹ کے بغیر
paywall.plan: پریمیم، سالانہ
paywall.price: سالانہ {{price}}
paywall.trial_one: "{{count}} دن مفت، پھر سالانہ {{price}}۔"
paywall.trial_other: "{{count}} دن مفت، پھر سالانہ {{price}}۔"
paywall.renewal: منسوخ کرنے تک سبسکرپشن کی ہر سال تجدید ہوتی رہے گی۔ کٹوتی سے بچنے کے لیے سال یا آزمائشی مدت ختم ہونے سے کم از کم 24 گھنٹے پہلے اپنے اسٹور اکاؤنٹ میں اسے منسوخ کریں۔
paywall.unavailable: قیمت دستیاب نہیں
paywall.buy: خریدیں
paywall.restore: خریداری بحال کریں
paywall.manage: سبسکرپشن کا انتظام
paywall.nothing: کوئی فعال سبسکرپشن نہیں ملی
paywall.pending: آپ کی خریداری منظوری کی منتظر ہے۔ اسٹور سے تصدیق ہوتے ہی پریمیم کھل جائے گا۔
paywall.failed: اسٹور یہ کارروائی مکمل نہیں کر سکا۔
paywall.active: پریمیم فعال ہے
paywall.privacy: رازداری کی پالیسی
paywall.terms: استعمال کی شرائط

settings.title: ترتیبات
settings.routes: آپ کی زبانیں
settings.routes-note: زبانوں کے ہر جوڑے کی پیش رفت الگ محفوظ ہوتی ہے۔
settings.add-route: زبانیں شامل کریں
settings.level: شروع کا درجہ
settings.theme: تھیم
settings.theme.light: روشن
settings.theme.dark: گہری
settings.theme.colourful: رنگین
settings.learning: پڑھائی
settings.speaking: بولنے کی مشقیں
settings.readings: الفاظ کے اوپر تلفظ
settings.typing: دہرائی میں اچھی طرح یاد جملے ٹائپ کریں
settings.listening: دہرائی میں سننے کی مشقیں
settings.tile-speech: ٹیپ کرنے پر کارڈ کا لفظ سنائیں
settings.rate: بولنے کی رفتار
settings.slower: آہستہ
settings.faster: تیز
settings.data: آپ کا ڈیٹا
settings.reset: پیش رفت مٹائیں
settings.reset-ask: ان زبانوں کی پیش رفت مٹا دیں؟
settings.reset-note: ان کے اسباق، دہرائیاں اور الفاظ مٹ جائیں گے۔ انہیں واپس نہیں لایا جا سکے گا۔

objections.title: جواب جو آپ کے خیال میں درست تھے
objections.note: جب تک آپ ایکسپورٹ نہ کریں، یہ اسی ڈیوائس پر رہتے ہیں۔
objections.export: فہرست ایکسپورٹ کریں
objections.clear: فہرست صاف کریں

backup.export: بیک اپ ایکسپورٹ کریں
backup.import: بیک اپ امپورٹ کریں
backup.anki: جملے Anki کے لیے ایکسپورٹ کریں
backup.ask: آپ کی پیش رفت اس بیک اپ سے بدل دیں؟
backup.made: "{{date}} کو محفوظ کیا گیا"
backup.summary: "مکمل اسباق: {{units}} · دہرائی کے اندراجات: {{items}}"
backup.warning: اس ڈیوائس کی ساری پیش رفت بدل دی جائے گی۔ بیک اپ میں پریمیم شامل نہیں ہوتا۔
backup.confirm: بدل دیں
backup.done: بیک اپ امپورٹ ہو گیا۔
backup.cut-off: یہ بیک اپ ادھورا یا خراب ہے۔ کوئی تبدیلی نہیں کی گئی۔
backup.foreign: یہ فائل اس ایپ کا بیک اپ نہیں ہے۔ کوئی تبدیلی نہیں کی گئی۔
backup.newer: یہ بیک اپ نئے ورژن کا ہے۔ پہلے ایپ اپ ڈیٹ کریں۔ کوئی تبدیلی نہیں کی گئی۔
backup.too-large: یہ فائل 20 ایم بی سے بڑی ہے، اس لیے بیک اپ نہیں ہو سکتی۔ کوئی تبدیلی نہیں کی گئی۔
backup.failed: فائل کھولی یا محفوظ نہیں کی جا سکی۔

about.title: تعارف
about.version: ورژن {{version}}
about.privacy: رازداری
about.privacy-text: نہ کوئی اکاؤنٹ ہے، نہ اشتہار، نہ استعمال کی نگرانی۔ آپ کی پیش رفت اور ریکارڈنگ اسی ڈیوائس پر رہتی ہیں اور کلاؤڈ بیک اپ میں نہیں جاتیں۔ پیش رفت منتقل کرنے کے لیے ترتیبات سے بیک اپ ایکسپورٹ کریں۔
about.course: کورس کیسے بنا
about.course-text: یہ کورس مصنوعی ذہانت کے لسانی ماڈلوں نے لکھا اور جانچا ہے۔ کسی اہلِ زبان نے اس پر نظر ثانی نہیں کی، اس لیے اس میں غلطیاں ہو سکتی ہیں۔
about.checked: کس زبان کی کتنی جانچ ہوئی
about.reviews: "ماڈلوں کے آزاد جائزے: {{number}}"
about.blind-solve: ایک اور ماڈل نے جواب دیکھے بغیر اس کی کچھ مشقیں حل کیں۔
about.spelled: اس کے ہجے لغت سے جانچے گئے۔
about.not-spelled: اس کے ہجے جانچنے کے لیے کوئی معتبر لغت دستیاب نہیں تھی۔
about.least-checked: "ان زبانوں کی جانچ سب سے کم ہوئی ہے: {{languages}}"
about.licences: لائسنس
about.licences-text: کورس کا متن ایپ کا اپنا ہے۔ ایپ ان اوپن سورس منصوبوں کی مدد سے بنی ہے۔

storage.save-failed: آپ کی پیش رفت محفوظ نہیں ہو سکی۔ کچھ جگہ خالی کر کے دوبارہ کوشش کریں۔
storage.blocked: یہ براؤزر ڈیٹا محفوظ نہیں کرنے دیتا، اس لیے اسے بند کرنے پر آپ کی پیش رفت ضائع ہو جائے گی۔
storage.damaged: کچھ محفوظ شدہ پیش رفت خراب ہو گئی ہے
storage.damaged-text: جو حصہ سلامت ہے اس کے ساتھ آگے بڑھیں، یا نئے سرے سے شروع کریں۔ کچھ مٹایا نہیں گیا۔
storage.keep: سلامت حصہ رکھیں
storage.reset-keep-route: میری زبانوں کے سوا سب مٹائیں
storage.reset-all: سب کچھ مٹائیں
storage.newer: آپ کی پیش رفت ایپ کے نئے ورژن میں محفوظ ہوئی تھی۔ آگے بڑھنے کے لیے ایپ اپ ڈیٹ کریں۔ کوئی تبدیلی نہیں کی گئی۔

error.title: کچھ گڑبڑ ہو گئی
error.text: آپ کی محفوظ شدہ پیش رفت سلامت ہے۔
error.not-found: یہ صفحہ موجود نہیں۔
error.pack: یہ زبان لوڈ نہیں ہو سکی۔
