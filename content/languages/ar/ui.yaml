action.continue: متابعة
action.back: رجوع
action.close: إغلاق
action.cancel: إلغاء
action.retry: أعد المحاولة
action.skip: تخطٍّ
action.start: ابدأ
action.listen: استمع
action.listen-slowly: استمع ببطء
action.clear-search: مسح البحث
action.home: العودة إلى المسار
state.loading: جارٍ التحميل…
state.no-results: لا توجد نتائج. جرّب تهجئة أخرى.

role.subject: الفاعل/المبتدأ
role.verb: الفعل
role.object: المفعول به
role.complement: الخبر
role.time: الزمان
role.place: المكان
role.receiver: المتلقي
role.topic: الموضوع
role.experiencer: الشخص المعني
role.manner: الكيفية أو السبب
role.link: أداة الربط
role.other: غير ذلك

context.by: "على لسان {{who}}"
context.to: إلى {{who}}
context.about: عن {{who}}
context.female: "{{name}} (أنثى)"
context.male: "{{name}} (ذكر)"
context.a-man: رجل
context.a-woman: امرأة
context.men: رجال
context.women: نساء
context.a-group: مجموعة
context.familiar: بلا كلفة
context.polite: بأسلوب مهذب
context.inclusive: «نحن» تشمل المخاطَب
context.exclusive: «نحن» لا تشمل المخاطَب

gloss.here: "{{literal}}، وهنا: {{sense}}"
why.now.first: يأتي هذا الجزء هنا في البداية.
why.now.last: يأتي هذا الجزء هنا في النهاية.
why.now.after: يأتي هذا الجزء هنا بعد {{phrase}}.
why.usual.first: والأغلب أن يأتي في البداية.
why.usual.last: والأغلب أن يأتي في النهاية.
why.usual.after: والأغلب أن يأتي بعد {{phrase}}.

route.title: حوّل الكلمات إلى جمل
route.source: أتحدث
route.target: أتعلم
route.search: ابحث عن لغة
route.same: اختر لغتين مختلفتين للمتابعة.

level.title: من أين تريد أن تبدأ؟
level.skipping: ستظهر المستويات السابقة على أنها متخطّاة، ويمكنك دراستها متى شئت.
level.start: ابدأ من {{level}}
level.A1.name: مبتدئ
level.A1.can: أستطيع قول أشياء بسيطة عن نفسي وحياتي اليومية.
level.A2.name: أساسي
level.A2.can: أستطيع الحديث عن الماضي ووضع الخطط وذكر الأسباب.
level.B1.name: متوسط
level.B1.can: أستطيع ربط الأفكار ووضع الشروط ونقل كلام الآخرين.
level.B2.name: فوق المتوسط
level.B2.can: أستطيع الافتراض والتعبير عن الندم والدفاع عن رأيي.
level.C1.name: متقدم
level.C1.can: أستطيع تأكيد فكرة والتحفظ في الحكم والتفاوض.
level.C2.name: متمكّن
level.C2.can: أجيد السخرية واللباقة والأسلوب الرسمي والأدبي.

placement.offer: لست متأكدًا؟ جرّب خمس جمل
placement.pass: لا أعرف
placement.result: نقترح أن تبدأ من {{level}}
placement.score: "الإجابات الصحيحة: {{right}} من {{total}}"
placement.other: اختر مستوى آخر

path.power: قوة بناء الجمل
path.due: بانتظار المراجعة
path.growing: "تراكيب قيد التعلم: {{number}}"
path.level-share: "تراكيب {{level}} المتقَنة: {{done}} من {{total}}"
path.resume: متابعة · الخطوة {{step}} من {{total}}
path.free-units: الوحدات الثلاث الأولى من A1 مجانية.
path.show-free: اعرضها
path.change-route: تغيير اللغتين

status.locked: مقفلة
status.premium: للمشتركين
status.available: متاحة
status.in-progress: قيد الدراسة
status.completed: مكتملة
status.skipped: متخطّاة

unit.locked: أكمل الوحدة السابقة لفتح هذه الوحدة.
unit.leave: حفظ وخروج
unit.progress: التقدم
unit.review: مراجعة الوحدة
unit.complete: اكتملت الوحدة!
unit.level-complete: اكتمل المستوى {{level}}!
unit.accuracy: الدقة
unit.sentences: الجمل
unit.words: الكلمات
unit.learned: ما تدربت عليه
unit.almost: بقي القليل
unit.almost-why: تحتاج إلى {{needed}} لإكمال هذه الوحدة. مراجعة أخرى سترسّخ ما تعلمته.
unit.review-again: راجع مجددًا

match.title: طابق الكلمات
match.right: مطابقة صحيحة.
match.wrong: الكلمتان غير متطابقتين.

pattern.title: تركيب جديد
pattern.shape: كيف يُبنى
pattern.example: مثال

build.title: كوّن الجملة
build.answer: إجابتك
build.bank: البطاقات
build.check: تحقق
build.hint: تلميح
build.hint-step: التلميح {{step}} من 3
build.hint-role: "الجزء التالي: {{role}}"
build.hint-placed: البطاقة التالية هي {{word}}.
build.hint-done: لا ينقص شيء. تحقق من إجابتك.
build.hint-extra: تنتهي الجملة قبل {{word}}.
build.right: صحيح!
build.wrong: ليس تمامًا
build.wrong-at: انظر إلى الموضع {{position}}.
build.missing: ما زال هناك شيء ناقص.
build.tries: "المحاولات المتبقية: {{number}}"
build.solution: إليك الحل
build.placed: وُضعت {{word}}.
build.removed: أُزيلت {{word}}.
build.insert: إدراج قبل {{word}}
build.tip: اضغط مطولًا على بطاقة لترى معناها. انقر بين بطاقتين لإدراج أخرى بينهما.
build.object: إجابتي صحيحة
build.objected: سجّلنا ملاحظتك. لن تُحتسب هذه الإجابة عليك، وتجدها في الإعدادات.

type.title: اكتب الجملة
type.by-reading: يمكنك أيضًا كتابتها بحروف لاتينية.
type.show-tiles: عرض البطاقات
type.accents: "انتبه إلى الإملاء: {{word}}"
type.other-form: "كلمة {{typed}} صيغة مختلفة. انظر إلى العلامات على حروفها."
type.other-word: تستعمل هذه الجملة كلمة غير {{typed}}، لذلك لم تُقيَّم إجابتك. حاول مجددًا أو اعرض البطاقات.

listen.title: كوّن ما تسمعه
listen.cannot: لا يمكنني الاستماع الآن

find.title: "انقر على هذا الجزء: {{role}}"

xray.button: تحليل
xray.title: تحليل الجملة
xray.meaning: المعنى
xray.why: لماذا هنا
xray.unsaid: معلومة مفيدة
xray.also: صحيح أيضًا
xray.more: عرض المزيد
xray.clause.main: جملة رئيسية
xray.clause.adverbial: جملة تابعة
xray.clause.relative: جملة واصفة

word.form: الصيغة المعجمية
word.sentences: جمل فيها هذه الكلمة

correct.title: انقر على الخطأ
correct.choose: اختر ما يناسب هذا الموضع
correct.not-here: هذا الجزء صحيح. انظر مرة أخرى.

story.title: قصة
story.tip: انقر على جملة لترى ترجمتها وتحليلها.
story.question: السؤال {{number}} من {{total}}
story.translate: عرض الترجمة
story.reread: اقرأ القصة مجددًا

speak.title: انطقها بصوت مسموع
speak.record: تسجيل
speak.stop: إيقاف
speak.play: تشغيل
speak.recording: جارٍ التسجيل… حتى 15 ثانية
speak.private: يبقى تسجيلك على هذا الجهاز، ويُحذف عند خروجك من التطبيق.
speak.reason: يتيح لك الميكروفون تسجيل جملة والاستماع إلى نطقك. لا تغادر التسجيلات جهازك أبدًا.
speak.denied: الميكروفون غير مفعّل
speak.open-settings: فتح الإعدادات
speak.browser-steps: اسمح لهذا الموقع باستخدام الميكروفون من إعدادات المتصفح، ثم حاول مجددًا.
speak.failed: تعذّر التسجيل. حاول مجددًا.
speak.no-voice: لا يتوفر على هذا الجهاز صوت لهذه اللغة. يمكنك إضافته من إعدادات تحويل النص إلى كلام.

review.title: المراجعة
review.empty: "لا شيء للمراجعة الآن. المراجعة التالية: {{time}}"
review.none-yet: لا شيء للمراجعة بعد. ما تتعلمه في الوحدات سيظهر هنا.
review.weakest: تدرّب على أضعف تراكيبك
review.done: انتهت المراجعة!
review.remaining: "المتبقي للمراجعة: {{number}}"
review.more: واصل

words.title: الكلمات
words.search: ابحث عن كلمة
words.empty: ستجد هنا الكلمات التي تتعلمها.
words.first-unit: ابدأ الوحدة الأولى
words.strength: قوة الحفظ {{box}} من 5
words.due-now: حان وقت المراجعة
words.due: "المراجعة التالية: {{date}}"

patterns.title: التراكيب
patterns.search: ابحث عن تركيب
patterns.practice: تدرّب عليه
patterns.mastered: متقَن
patterns.growing: قيد التعلم
patterns.new: لم تبدأه

progress.title: التقدم
progress.power-how: يُعدّ التركيب متقَنًا حين تتذكر جمله الخمس كلها على مدى عدة أيام. والمستويات الأعلى تمنحك قوة أكبر.
progress.mastered: التراكيب المتقَنة
progress.units: الوحدات المكتملة
progress.of: "{{done}} من {{total}}"
progress.days: آخر 30 يومًا
progress.streak_zero: "{{count}} يوم على التوالي"
progress.streak_one: يوم واحد حتى الآن
progress.streak_two: يومان على التوالي
progress.streak_few: "{{count}} أيام على التوالي"
progress.streak_many: "{{count}} يومًا على التوالي"
progress.streak_other: "{{count}} يوم على التوالي"
progress.studied: "أيام التدريب: {{number}}"

paywall.title: افتح الدورة كاملة
paywall.levels: كل الوحدات، من A1 إلى C2
paywall.routes: كل اللغات، في أي اتجاه
paywall.offline: بلا إنترنت ولا إعلانات ولا حساب
paywall.plan: الاشتراك المميز السنوي
paywall.price: "{{price}} سنويًا"
paywall.trial_zero: مجانًا لمدة {{count}} يوم، ثم {{price}} سنويًا.
paywall.trial_one: مجانًا ليوم واحد، ثم {{price}} سنويًا.
paywall.trial_two: مجانًا لمدة يومين، ثم {{price}} سنويًا.
paywall.trial_few: مجانًا لمدة {{count}} أيام، ثم {{price}} سنويًا.
paywall.trial_many: مجانًا لمدة {{count}} يومًا، ثم {{price}} سنويًا.
paywall.trial_other: مجانًا لمدة {{count}} يوم، ثم {{price}} سنويًا.
paywall.renewal: يتجدد الاشتراك كل سنة إلى أن تلغيه. لتجنب الخصم، ألغِه من حسابك في المتجر قبل 24 ساعة على الأقل من نهاية السنة أو الفترة التجريبية.
paywall.unavailable: السعر غير متاح
paywall.buy: شراء
paywall.restore: استعادة الشراء
paywall.manage: إدارة الاشتراك
paywall.nothing: لم يُعثر على اشتراك نشط
paywall.pending: عملية الشراء بانتظار الموافقة. يُفعَّل الاشتراك المميز فور تأكيد المتجر لها.
paywall.failed: تعذّر على المتجر إتمام العملية.
paywall.active: الاشتراك المميز مفعّل
paywall.privacy: سياسة الخصوصية
paywall.terms: شروط الاستخدام

settings.title: الإعدادات
settings.routes: لغاتك
settings.routes-note: لكل زوج من اللغات تقدمه الخاص.
settings.add-route: إضافة لغات
settings.level: مستوى البداية
settings.theme: المظهر
settings.theme.light: فاتح
settings.theme.dark: داكن
settings.theme.colourful: ملوّن
settings.learning: التعلم
settings.speaking: تمارين النطق
settings.readings: إظهار النطق فوق الكلمات
settings.typing: كتابة الجمل المحفوظة جيدًا في المراجعة
settings.listening: تمارين الاستماع في المراجعة
settings.tile-speech: نطق البطاقة عند النقر عليها
settings.rate: سرعة الكلام
settings.slower: أبطأ
settings.faster: أسرع
settings.data: بياناتك
settings.reset: إعادة ضبط التقدم
settings.reset-ask: هل تريد إعادة ضبط تقدمك في هاتين اللغتين؟
settings.reset-note: ستُمحى وحداتهما ومراجعاتهما وكلماتهما. لا يمكن التراجع عن ذلك.

objections.title: إجابات تراها صحيحة
objections.note: تبقى على هذا الجهاز ما لم تصدّرها.
objections.export: تصدير القائمة
objections.clear: مسح القائمة

backup.export: تصدير نسخة احتياطية
backup.import: استيراد نسخة احتياطية
backup.anki: تصدير الجمل إلى Anki
backup.ask: هل تريد أن تحل هذه النسخة محل تقدمك الحالي؟
backup.made: حُفظت في {{date}}
backup.summary: "الوحدات المكتملة: {{units}} · عناصر المراجعة: {{items}}"
backup.warning: سيُستبدل كل التقدم على هذا الجهاز. النسخة الاحتياطية لا تشمل الاشتراك المميز.
backup.confirm: استبدال
backup.done: تم استيراد النسخة الاحتياطية.
backup.cut-off: هذه النسخة ناقصة أو تالفة. لم يتغير شيء.
backup.foreign: هذا الملف ليس نسخة احتياطية من هذا التطبيق. لم يتغير شيء.
backup.newer: هذه النسخة من إصدار أحدث. حدّث التطبيق أولًا. لم يتغير شيء.
backup.too-large: حجم هذا الملف يتجاوز 20 ميغابايت، فلا يمكن أن يكون نسخة احتياطية. لم يتغير شيء.
backup.failed: تعذّر فتح الملف أو حفظه.

about.title: حول التطبيق
about.version: الإصدار {{version}}
about.privacy: الخصوصية
about.privacy-text: لا حساب ولا إعلانات ولا تحليلات. يبقى تقدمك وتسجيلاتك على هذا الجهاز، خارج النسخ الاحتياطية السحابية. لنقل تقدمك، صدّر نسخة احتياطية من الإعدادات.
about.course: كيف أُعدّت الدورة
about.course-text: كتبت هذه الدورةَ وراجعتها نماذج لغوية للذكاء الاصطناعي. لم يراجعها أحد من أهل اللغة، لذلك قد تحتوي على أخطاء.
about.checked: مدى تدقيق كل لغة
about.reviews: "مراجعات مستقلة أجرتها النماذج: {{number}}"
about.blind-solve: حلّ نموذج آخر عينة من تمارينها دون أن يرى الإجابات.
about.spelled: دُقّق إملاؤها بالرجوع إلى قاموس.
about.not-spelled: لم يتوفر قاموس موثوق لتدقيق إملائها.
about.least-checked: "هذه اللغات هي الأقل تدقيقًا: {{languages}}"
about.licences: التراخيص
about.licences-text: نصوص الدورة خاصة بالتطبيق. وقد بُني التطبيق بهذه الأعمال المفتوحة المصدر.

storage.save-failed: تعذّر حفظ تقدمك. أفرغ بعض المساحة، ثم أعد المحاولة.
storage.blocked: هذا المتصفح يمنع التخزين، لذلك سيضيع تقدمك عند إغلاقه.
storage.damaged: جزء من التقدم المحفوظ تالف
storage.damaged-text: يمكنك المتابعة بكل ما بقي سليمًا، أو البدء من جديد. لم يُحذف شيء.
storage.keep: الاحتفاظ بالسليم
storage.reset-keep-route: إعادة الضبط مع إبقاء لغاتي
storage.reset-all: إعادة ضبط كل شيء
storage.newer: حُفظ تقدمك بإصدار أحدث من التطبيق. حدّث التطبيق للمتابعة. لم يتغير شيء.

error.title: حدث خطأ ما
error.text: تقدمك المحفوظ في أمان.
error.not-found: هذه الصفحة غير موجودة.
error.pack: تعذّر تحميل هذه اللغة.
