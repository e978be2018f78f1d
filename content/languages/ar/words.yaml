mia: ميا
ms-novak: السيدة نوفاك
nina: نينا
sara: سارة
leo: ليو
mr-silva: السيد سيلفا
omar: عمر
tom: توم
cairo: القاهرة
canada: كندا
india: الهند
paris: باريس
tokyo: طوكيو
a-few: بضعة
a-little: قليل
about: عن
about-to: على وشك
across: عبر
after: بعد
against: ضد
ago: قبل
all: كل
along: على طول
also: أيضًا
although: مع أنّ
among: بين
and: و
any: أي
anyone: أي شخص
anything: أي شيء
anything-but: أبعد ما يكون عن
around: حول
as: مثل
as-if: كأنّ
as-long-as: ما دام
as-soon-as: حالما
at: عند
because: لأنّ
because-of: بسبب
before: قبل
behind: خلف
between: بين
both: كِلا
but: لكنّ
but-rather: بل
by: بواسطة
congratulations: مبروك
despite: رغم
down: إلى أسفل
during: خلال
each-other: بعضهم بعضًا
eight: ثمانية
either: إما
enough: بما يكفي
even: حتى
even-if: حتى لو
every: كل
everyone: الجميع
everything: كل شيء
excuse-me: عفوًا
far-from: بعيد كل البعد عن
few: قليل
five: خمسة
for: من أجل
for-duration: لمدة
forty: أربعون
four: أربعة
from: من
he: هو
her: ـها
his: ـه
how: كيف
how-long: كم من الوقت
how-many: كم
how-much: كم
however: غير أنّ
i: أنا
if: إذا
in: في
in-accordance-with: وفقًا
in-case: تحسبًا
in-front: أمام
in-terms-of: من حيث
in-view-of: نظرًا إلى
instead-of: بدلًا من
into: إلى داخل
it: هو
its: ـه
judging-by: بالنظر إلى
just-as: كما
least: الأقل
less: أقل
let-alone: فضلًا عن
like-similar: مثل
little-amount: قليل
many: كثير
million: مليون
more: أكثر
most: الأكثر
much: كثيرًا
my: ـي
near: قرب
neither: لا
next-to: بجانب
nine: تسعة
no: لا
no-matter: مهما
no-sooner: ما إن
nobody: لا أحد
none: لا
nor: ولا
not: لا
nothing: لا شيء
oclock: الساعة
of: من
on: على
on-condition-that: بشرط أن
one: واحد
one-general: المرء
only: فقط
or: أو
other: آخر
otherwise: وإلا
our: ـنا
out: إلى الخارج
outside-of: خارج
over: فوق
owing-to: بسبب
own: خاص
please: من فضلك
plenty: الكثير
provided-that: شريطة أن
self: نفس
several: عدة
she: هي
since: منذ
six: ستة
so: لذلك
so-degree: إلى درجة
so-that: لكي
some: بعض
someone: شخص ما
something: شيء ما
sorry: آسف
such: مثل هذا
ten: عشرة
than: من
thank-you: شكرًا
that: ذلك
that-clause: أنّ
their: ـهم
then: ثم
they: هم
thirty: ثلاثون
this: هذا
three: ثلاثة
through: عبر
throughout: طوال
thus: هكذا
to: إلى
too: أكثر من اللازم
toward: نحو
twelve: اثنا عشر
twenty: عشرون
two: اثنان
under: تحت
unless: إلا إذا
until: حتى
up: إلى أعلى
very: جدًا
we: نحن
what: ماذا
whatever: مهما
when: متى
when-link: عندما
where: أين
where-from: من أين
where-link: حيث
where-to: إلى أين
whereas: بينما
wherever: أينما
whether: ما إذا
which: أي
whichever: أيّما
while: بينما
who: مَن
whoever: كل مَن
whose: لمن
whose-link: الذي
why: لماذا
with: مع
with-all-due-respect: مع كامل الاحترام
with-regard-to: بخصوص
within: في غضون
without: دون
yes: نعم
you: أنت
you-plural: أنتم
your: ـك
abhor: مقتَ
accept: قبِلَ
accrue: تراكمَ
act: تصرّف
add: أضاف
adhere: التزم
admire: أُعجب
admit: اعترف
adore: عشقَ
affect: أثّر
afford: تحمّل تكلفة {taḥammala taklifa}
agree-consent: وافق
alleviate: خفّف
allot: خصّص
analyze: حلّل
announce: أعلن
answer: أجاب
apologize: اعتذر
appear: ظهرَ
appreciate: قدّر
argue: تشاجر
arise: نشأ
arrest: اعتقل
arrive: وصل
ask: سأل
ask-for: طلبَ
ask-request: طلبَ
attack: هاجم
attend: حضر
attract: جذب
automate: أتمتَ
avoid: تجنّب
babysit: رعى طفلًا
bake: خبزَ
bark: نبح
be: كان
become: أصبح
beg: توسّل
begin: بدأ
believe: صدّق
belong: انتمى
bequeath: أوصى
blame: لام
blow: هبّ
boil: غلى
book-verb: حجزَ
borrow: استعار
break-down: تعطّل
break-intransitive: انكسر
bring: أحضر
brood: اغتمّ
build: بنى
burn: أحرق
burn-intransitive: احترق
buy: اشترى
call: اتصل
call-name: سمّى
calm-verb: هدّأ
can: استطاع
cancel: ألغى
carry: حمل
catch: أمسك
catch-fire: اشتعل
catch-transport: لحق
cause: سبّب
celebrate: احتفل
change: غيّر
change-intransitive: تغيّر
change-mind: غيّر رأيه {ghayyara raʾyahu}
charge-battery: شحنَ
cheat-swindle: غشّ
check: تحقّق
chew: مضغ
choose: اختار
chop: قطّع
clap: صفّق
clean-verb: نظّف
clear-disperse: انقشع
climb: تسلّق
close: أغلق
clutch: تشبّث
collaborate: تعاونَ
collect: جمعَ
collide: اصطدم
come: أتى
commute: تنقّل
compare: قارن
complain: اشتكى
complicate: عقّد
comply: امتثل
concede: سلّم
concentrate: ركّز
conclude: استنتج
condone: تغاضى
confess: اعترف
confide: باح
confirm: أكّد
confuse-mix-up: خلط
consider: فكّر
consider-regard: اعتبر
consult: استشار
contain: احتوى
continue: واصل
cook: طبخَ
cooperate: تعاونَ
cost: كلّف
cough: سعل
crawl: زحف
create: أنشأ
creep: تسلّل
criticize: انتقد
cross: عبَرَ
cry: بكى
cut: قطع
damage-verb: أتلف
dance: رقصَ
daydream: شرد
deceive: خدع
decide: قرّر
decline: اعتذر عن
decorate: زيّن
deliver: سلّم
demand: طالبَ
demolish: هدمَ
depend: اعتمد
deprive: حرم
descend: نزل
describe: وصفَ
design-verb: صمّم
destroy: دمّر
die: مات
diminish: تضاءل
dine: تعشّى
disappear: اختفى
discover: اكتشف
discuss: ناقش
disperse: تفرّق
do: فعل
donate: تبرّع
draw: رسمَ
drink: شرب
drive: قاد
drown: غرق
dye: صبغ
eat: أكل
ebb: انحسر
echo-verb: تردّد صداه
edit: حرّر
emulate: اقتدى
end-verb: انتهى
enter: دخلَ
estimate: قدّر
evoke: استحضر
exaggerate: بالغَ
examine: فحصَ
excuse-verb: برّر
exist: يوجد
exit: خرج
expect: توقّع
expire: انتهت صلاحيته
explain: شرحَ
express: عبّر
fabricate: اختلق
fail: فشلَ
fail-to: أخفق
fall: سقط
fall-asleep: غفا
fear-verb: خشي
feed: أطعم
feel: شعرَ
feign: تظاهر
fight: قاتل
finance-verb: موّل
find: وجد
finish: أنهى
finish-rank: حلّ
fish-verb: اصطاد
fit: ناسب
fix: أصلح
flatter: تملّق
flicker: ومض
flourish: ازدهر
fluctuate: تقلّب
fly: طار
follow: تبع
follow-advice: اتّبع
follow-logically: ترتّب
forfeit: خسر
forget: نسي
forgive: سامح
formulate: صاغ
frown: عبس
fry: قلى
fulfill: أوفى
gasp: شهق
gather: تجمّع
gaze: تأمّل
get: حصل
giggle: كركر
give: أعطى
gnaw: قضم
go: ذهب
go-out: خرج
go-shopping: تسوّق
grab: أمسك
grow: نما
grow-up: نشأ
grumble: تذمّر
haggle: ساوم
hand-out: وزّع
hand-verb: ناول
hang: علّق
happen: حدث
harm-verb: أضرّ
hate: كره
have: ملكَ
hear: سمع
help: ساعد
herald: بشّر
hesitate: تردّد
hinder: أعاق
hire: وظّف
hit: ضرب
hold: أمسك
hold-event: أقام
honk: زمّر
huddle: تلاصق
hug: عانق
hunt: اصطاد
hurt-injure: آذى
identify: حدّد
ignore: تجاهل
include: شمل
influence-verb: أثّر
inherit: ورث
insist: أصرّ
inspire: ألهم
interrupt: قاطعَ
interview-verb: حاور
invite: دعا
iron-verb: كوى
itch: حكّ
keep: احتفظ
keep-store: حفظ
kiss: قبّل
knit: حاك
know: عرف
know-person: عرف
lack: افتقر
lament: تحسّر
land-verb: هبط
last-verb: دام
laugh: ضحك
lead-to: أدّى
learn: تعلّم
leave: غادر
leave-behind: ترك
leave-in-state: ترك
lend: أعار
let: سمح
lie: استلقى
like: أحبّ
listen: استمع
live: عاش
lock: أقفل
look: نظر
look-for: بحثَ
look-seem: بدا
lose: فقدَ
lose-game: خسر
love: أحبّ
maintain: صان
make: صنع
manage: تمكّن
march-verb: زحف
may: قد
may-allowed: جاز
mean: عنى
measure: قاس
mediate: توسّط
meet: قابل
meet-satisfy: استوفى
melt: ذاب
mention: ذكر
misplace: أضاع
miss: فوّت
miss-event: فوّت
misunderstand: أساء الفهم
move: تحرّك
multiply: تكاثر
must: يجب
must-deduction: لا بد
need: احتاج
neglect: أهمل
nod: أومأ
notice: لاحظ
obey: أطاع
offend: أساء
offer: عرضَ
open: فتح
order: طلبَ
outweigh: فاق
overestimate: بالغَ في التقدير
oversee: أشرف
own-verb: امتلك
pack: حزم
paint: طلى
pass: مرّ
pass-exam: نجح
pay: دفع
peel: قشّر
perch: جثم
pin-verb: ثبّت
plan-verb: نوى
play: لعب
play-music: عزف
plummet: هوى
plunge: غاص
portray: صوّر
postpone: أجّل
pounce: انقضّ
pound-beat: خفق
practice-verb: تدرّب
praise: مدح
prefer: فضّل
prepare: أعدّ
press: ضغطَ
print: طبع
prolong: أطال
promise: وعد
pronounce: نطق
protect: حمى
prove: أثبت
provoke: أثار
publish: نشر
pull: سحب
push: دفع
put: وضعَ
rain-verb: أمطر
raise: رفع
raise-question: طرح
reach: بلغ
read: قرأ
realize: أدرك
reassure: طمأن
rebuild: أعاد بناء
rebuke: وبّخ
receive: تلقّى
recognize: تعرّف
recommend: أوصى
reduce: خفّض
refund-verb: ردّ المبلغ
refuse: رفض
register: سجّل
regret: ندمَ
reject: رفض
relax: استرخى
rely: اعتمد
remain: بقي
remember: تذكّر
reminisce: استعاد الذكريات
remove: أزال
renew: جدّد
renovate: رمّم
rent-verb: استأجر
repair: أصلح
repay: سدّد
reply: ردّ
report-verb: أفاد
require: تطلّب
rescue: أنقذ
resent: استاء
resign: استقال
respect-verb: احترم
respond: استجاب
return: عاد
revise: راجع
ring-verb: رنّ
rise: ارتفع
rub: فرك
ruin: أفسد
rumble: هدر
run: ركض
run-away: هرب
rush-in: اندفع
rustle: خشخش
sacrifice-verb: ضحّى
sail: أبحر
save: أنقذ
save-economize: وفّر
save-money: ادّخر
say: قال
scrutinize: دقّق
search: بحثَ
search-through: فتّش
see: رأى
seem: بدا
sell: باع
send: أرسل
serve: قدّم
set-clock: ضبط
share: تقاسم
shave: حلق
shimmer: تلألأ
should: ينبغي
shout: صرخ
show: أظهر
shrink: انكمش
sigh: تنهّد
sign: وقّع
sing: غنّى
singe: لفح
sink-verb: غرق
sit: جلس
sit-down: جلس
skew: شوّه
sleep: نام
smell: فاح
smile: ابتسم
snore: شخر
solve: حلّ
sound-verb: بدا
speak: تكلّم
speculate: تكهّن
spend: أنفق
spend-time: قضى
sprout: نبت
squander: بدّد
stand: وقف
stand-up: نهض
stare: حدّق
start: بدأ
stay: بقي
steal: سرق
step-verb: داس
stipulate: نصّ
stir: حرّك
stop: توقّف
stop-doing: توقّف
study: درسَ
submit: قدّم
subsidize: دعمَ
substantiate: أثبت
succeed: نجح
succumb: استسلم
suffer: عانى
suffice: كفى
suggest: اقترح
support: دعمَ
survive: نجا
suspect: اشتبه
swap: تبادل
sweep: كنس
swim: سبح
take: أخذ
take-medicine: تناول
take-out: أخرج
take-part: شارك
take-somewhere: أخذ
take-time: استغرق
take-transport: ركب
talk: تحدّث
taste-verb: تذوّق
teach: علّم
teem: عجّ
tell: أخبر
tell-instruct: أمرَ
tend: مالَ
test-verb: اختبر
thank: شكر
think: ظنّ
throw: رمى
tidy-verb: رتّب
tie: ربط
touch: لمس
translate: ترجم
travel: سافر
treat-medically: عالج
trust: وثق
try: حاول
try-on: جرّب
turn: انعطف
turn-back: رجع
turn-off: أطفأ
turn-out: تبيّن
underestimate: استهان
understand: فهمَ
unpack: أفرغ
unplug: فصلَ
unravel: فكّ
update: حدّث
use: استخدم
value-verb: قدّر
vanish: تلاشى
vindicate: أنصف
visit: زار
wait: انتظر
wake-up: استيقظ
walk: مشى
want: أراد
warn: حذّر
wash: غسل
waste: أهدر
watch: شاهد
weaken: أضعف
wear: ارتدى
whisper: همس
win: فاز
wish: تمنّى
withdraw: انسحب
wonder: تساءل
work: عملَ
work-function: عملَ
worry: قلقَ
worry-someone: أقلق
write: كتبَ
yawn: تثاءب
ability: قدرة
accident: حادث
accountant: محاسب
accuracy: دقة
address: عنوان
admirer: معجب
advantage: ميزة
advertising: دعاية
advice: نصيحة
afternoon: بعد الظهر
agility: رشاقة
agreement: اتفاقية
airline: شركة طيران {sharikat ṭayarān}
airport: مطار
alarm-clock: منبّه
amateur: هاوٍ
amazement: دهشة
amount: كمية
animal: حيوان
ankle: كاحل
annex: ملحق
anniversary: ذكرى سنوية
anonymity: إخفاء الهوية
answer-noun: جواب
anthology: مختارات
anthropology: علم الإنسان
apartment: شقة
apology: اعتذار
applause: تصفيق
apple: تفاح
appliance: جهاز
applicant: متقدم
application: طلب
appointment: موعد
apprentice: متدرب
apprenticeship: تدريب مهني
april: أبريل
aptitude: استعداد
architect: مهندس معماري
architecture: عمارة
area: منطقة
argument-quarrel: شجار
armchair: كرسي بذراعين
army: جيش
article: مقال
artifact: قطعة أثرية
artist: فنان
assistant: مساعد
attention: انتباه
audience: جمهور
authenticity: أصالة
author: مؤلف
back-body: ظَهر
backpack: حقيبة ظهر {ḥaqībat ẓahr}
backup: نسخة احتياطية
bag: حقيبة
baker: خباز
bakery: مخبز
balcony: شرفة
bank: بنك
banker: مصرفي
basement: قبو
basket: سلة
bathroom: حمّام
beach: شاطئ
beard: لحية
bed: سرير
bedroom: غرفة نوم {ghurfat nawm}
bee: نحلة
beginner: مبتدئ
beginning: بداية
behavior: سلوك
bell: جرس
belongings: أغراض
bench: مقعد
beneficiary: مستفيد
bestseller: كتاب رائج
bicycle: دراجة
bill: فاتورة
biodiversity: تنوع حيوي
biology: علم الأحياء
birthday: عيد ميلاد
blanket: بطانية
blister: بثرة
boat: قارب
body: جسم
bone: عظمة
book: كتاب
booking: حجز
border: حدود
boss: مدير
bottle: زجاجة
bottom: قاع
bouquet: باقة
bowl: وعاء
box: صندوق
bracelet: سوار
branch: غصن
bread: خبز
breakfast: فطور
brevity: إيجاز
bribe: رشوة
bridge: جسر
brochure: كتيّب
budget: ميزانية
building: مبنى
burglar: لص
bus: حافلة
butter: زبدة
button: زر
buyer: مشترٍ
cabbage: ملفوف
cable: سلك
cafe: مقهى
cake: كعكة
calamity: كارثة
calculation: حساب
campaign: حملة
candidate: مرشح
candle: شمعة
canoe: زورق
car: سيارة
carpenter: نجار
carrot: جزر
case: حالة
castle: قلعة
cat: قطة
cave: كهف
ceiling: سقف
celebrity: شخصية مشهورة
cellar: قبو
cello: تشيلو
century: قرن
chair: كرسي
change-noun: تغيير
chapter: فصل
character-story: شخصية
cheese: جبن
cherry: كرز
chess: شطرنج
child: طفل
chimney: مدخنة
chocolate: شوكولاتة
circle: دائرة
claim-noun: ادعاء
classroom: صف
client: عميل
climate: مناخ
clinic: عيادة
clock: ساعة
closet: خزانة
closing-time: موعد الإغلاق
coal: فحم
coast: ساحل
coat: معطف
coffee: قهوة
cold-noun: برد
collaboration: تعاون
collapse-noun: انهيار
colleague: زميل
collection: مجموعة
color: لون
commodity: سلعة
communication: تواصل
community: مجتمع
companionship: صحبة
company: شركة
compensation: تعويض
competition: مسابقة
complaint: شكوى
concern: شاغل
concert: حفل موسيقي
conductor: قائد أوركسترا
conference: مؤتمر
conference-room: قاعة اجتماعات {qāʿat ijtimāʿāt}
confidence: ثقة
conjecture: تخمين
consternation: ذهول
constraint: قيد
consultation: تشاور
contest: مسابقة
contract: عقد
contractor: مقاول
cook-noun: طباخ
cookie: بسكويت
cooking: طبخ
copy: نسخة
copy-imitation: نسخة مقلدة
corner: زاوية
corporation: مؤسسة
correlation: ارتباط
cost-noun: تكلفة
cottage: كوخ
counsel: مشورة
country: بلد
countryside: ريف
course-direction: مسار
criterion: معيار
critic: ناقد
criticism: نقد
crowd: حشد
crumb: فتات
cup: كوب
curator: أمين متحف
current-water: تيار
curtain: ستارة
customer: زبون
cyclist: راكب دراجة
damage: ضرر
data: بيانات
date: تاريخ
daughter: ابنة
dawn: فجر
day: يوم
daytime: نهار
debt: دَين
decade: عقد
deceit: خداع
decision: قرار
degree: درجة
delay: تأخير
delivery: توصيل
demolition: هدم
dentist: طبيب أسنان
deposit: عربون
derision: استهزاء
desert: صحراء
design: تصميم
desire: رغبة
desk: مكتب
dessert: حلوى
diagram: رسم بياني
difference: فرق
dinner: عشاء
diploma: شهادة
director: مدير
discount: خصم
discovery: اكتشاف
dishes: أطباق
dismay: استياء
dispute: نزاع
doctor: طبيب
document: وثيقة
dog: كلب
doll: دمية
door: باب
doubt-noun: شك
draft: مسودة
drawback: عيب
drawing: رسم
dress: فستان
driver: سائق
drought: جفاف
drudgery: كدح
duty: واجب
eagle: نسر
ear: أذن
economy: اقتصاد
editor: محرر
egg: بيضة
electricity: كهرباء
elephant: فيل
elevator: مصعد
embassy: سفارة
employee: موظف
employer: صاحب عمل
end: نهاية
ending: خاتمة
energy: طاقة
engine: محرك
engineer: مهندس
english: الإنجليزية
entrance: مدخل
envelope: ظرف
environment: بيئة
equipment: معدات
evening: مساء
evidence: دليل
exam: امتحان
exhibition: معرض
experience: خبرة
experiment: تجربة
expert: خبير
explanation: تفسير
explosion: انفجار
extent: مدى
extinction: انقراض
eye: عين
fabric: قماش
face: وجه
fact: حقيقة
factory: مصنع
fame: شهرة
family: عائلة
farm: مزرعة
father: أب
fatigue: إرهاق
fear: خوف
fence: سياج
ferry: عبّارة
festival: مهرجان
fever: حمّى
field: حقل
figure-number: رقم
figure-person: هيئة
final-match: مباراة نهائية
finger: إصبع
fire-blaze: حريق
firefighter: رجل إطفاء
fireplace: مدفأة
fish: سمكة
flattery: إطراء
flavor: نكهة
flaw: عيب
flight: رحلة
flood: فيضان
flower: زهرة
flute: ناي
fog: ضباب
food: طعام
food-additive: مادة مضافة
foot: قدم
forecast: نشرة جوية
fossil: أحفورة
fountain: نافورة
friday: الجمعة
fridge: ثلاجة
friend: صديق
friendship: صداقة
fruit: فاكهة
frustration: إحباط
frying-pan: مقلاة
furniture: أثاث
future: مستقبل
gale: ريح عاتية
gallery: معرض
garage: مرآب
garden: حديقة
gardener: بستاني
garlic: ثوم
gate: بوابة
gem: جوهرة
genius: عبقري
gift: هدية
glasses: نظارة
glove: قفاز
goalkeeper: حارس مرمى
goods: بضائع
goose: إوزة
gourmet: ذوّاقة
graduation: تخرّج
grass: عشب
grievance: مظلمة
guest: ضيف
guidebook: دليل سياحي
guitar: غيتار
gym: صالة رياضية
habit: عادة
hand: يد
happiness: سعادة
harbor: ميناء
hat: قبعة
head: رأس
headline: عنوان
heart: قلب
heating: تدفئة
hedge: سياج نباتي
helicopter: مروحية
helmet: خوذة
help-noun: مساعدة
hero: بطل
hero-brave: بطل
heroine: بطلة
highway: طريق سريع
hill: تل
holiday: عطلة
home: بيت
honey: عسل
hospital: مستشفى
hostel: نُزُل
hotel: فندق
hour: ساعة
house: منزل
hunger: جوع
husband: زوج
hypothesis: فرضية
ice: جليد
ice-cream: مثلجات
idea: فكرة
idiosyncrasy: طبع غريب {ṭabʿ gharīb}
illness: مرض
income: دخل
infection: عدوى
ingredient: مكوّن
inheritance: ميراث
injustice: ظلم
insect: حشرة
inside: داخل
inspection: تفتيش
instrument: آلة
insurance: تأمين
intention: نية
interest-money: فائدة
intermediary: وسيط
intuition: حدس
investigation: تحقيق
investor: مستثمر
invoice: فاتورة
iron: حديد
island: جزيرة
itinerary: مسار الرحلة
jacket: سترة
jam: مربى
jargon: مصطلحات متخصصة
jazz: جاز {jāz}
job: وظيفة
job-interview: مقابلة
journalism: صحافة
journalist: صحفي
journey: رحلة
joy: فرح
judge-contest: حَكَم
judgment: حسن التقدير
juice: عصير
key: مفتاح
kind: نوع
kitchen: مطبخ
kitten: قطة صغيرة
knack: براعة
knife: سكين
laboratory: مختبر
lack-noun: نقص
ladder: سُلّم
lake: بحيرة
landlady: صاحبة البيت {ṣāḥibat al-bayt}
landlord: مالك
language: لغة
lap: حضن
laptop: حاسوب محمول
lawyer: محامٍ
leak-noun: تسرّب
lease: عقد إيجار
lecture: محاضرة
lesson: درس
letter: رسالة
lettuce: خس
library: مكتبة
life: حياة
light: ضوء
light-lamp: مصباح
lighting: إضاءة
likelihood: احتمال
list: قائمة
loan: قرض
logo: شعار
loss: خسارة
luck: حظ
luggage: أمتعة
malfunction: عطل
malice: خبث
man: رجل
manager: مدير
manufacturer: شركة مصنّعة
manuscript: مخطوطة
map: خريطة
marathon: ماراثون
mark: أثر
market: سوق
marriage: زواج
masterpiece: تحفة
material: مادة
matter: أمر
meadow: مرج
meal: وجبة
meaning: معنى
meat: لحم
mechanic: ميكانيكي
mechanism: آلية
medal: ميدالية
medication: دواء
medicine: دواء
meeting: اجتماع
melody: لحن
memory: ذاكرة
memory-recollection: ذكرى
menu: قائمة الطعام {qāʾimat aṭ-ṭaʿām}
merger: اندماج
merit: مزية
message: رسالة
method: طريقة
methodology: منهجية
microscope: مجهر
middle: وسط
midnight: منتصف الليل
milk: حليب
mill: طاحونة
millionaire: مليونير
mind: عقل
minute: دقيقة
mirror: مرآة
mistake: خطأ
misunderstanding: سوء تفاهم
mixture: خليط
model-original: نموذج
moment: لحظة
monday: الاثنين
money: مال
month: شهر
moonlight: ضوء القمر
morning: صباح
mother: أمّ
motorcycle: دراجة نارية
mountain: جبل
mountaineer: متسلق جبال
mouse: فأر
mouth: فم
movie: فيلم
museum: متحف
mushroom: فطر
music: موسيقى
musical-instrument: آلة موسيقية
mystery: لغز
name: اسم
nap: قيلولة
necessity: ضرورة
necklace: قلادة
neighbor: جار
neighborhood: حي
news: خبر
newspaper: صحيفة
night: ليل
noise: ضجة
noon: ظهر
north: شمال
nose: أنف
nostalgia: حنين
note: ملاحظة
novel: رواية
number: رقم
nurse: ممرض
object: شيء
obligation: التزام
ocean: محيط
offer-noun: عرض
office: مكتب
old-age: شيخوخة
older-brother: أخ أكبر
olive: زيتون
onion: بصل
opinion: رأي
optimist: متفائل
option: خيار
orchard: بستان
orchestra: أوركسترا
origin: أصل
outcome: نتيجة
outset: بداية
outside: خارج
owl: بومة
package: طرد
page: صفحة
pain: ألم
painting: لوحة
pan: مقلاة
pancake: فطيرة
panorama: منظر شامل
parasite: طفيلي
parent: والد
park: حديقة
parrot: ببغاء
part: جزء
participant: مشارك
party: حفلة
party-contract: طرف
passenger: راكب
passport: جواز سفر
past-noun: الماضي
pasta: معكرونة
path: درب
patience: صبر
patient: مريض
payment: سداد
peach: خوخ
peanut: فول سوداني
pear: كمثرى
peasant: فلاح
pedestrian: ماشٍ
pencil: قلم رصاص
peninsula: شبه جزيرة
pension: معاش
people: ناس
person: شخص
pessimist: متشائم
pharmacy: صيدلية
philanthropist: محسن
phone: هاتف
photo: صورة
piano: بيانو
picnic: نزهة
pie: فطيرة
piece: قطعة
pigeon: حمامة
pill: حبة
pine-tree: صنوبر
pineapple: أناناس
pizza: بيتزا
place: مكان
plan: خطة
plane: طائرة
planet: كوكب
plant: نبات
plastic: بلاستيك
plate: طبق
platform: رصيف
plumber: سباك
plumbing: سباكة
population: سكان
porch: رواق
portrait: صورة
possibility: إمكانية
postcard: بطاقة بريدية
posterity: الأجيال القادمة
pot: قِدر
potato: بطاطس
precision: دقة
preconception: فكرة مسبقة
predecessor: سلف
presentation: عرض
price: سعر
printer: طابعة
prize: جائزة
problem: مشكلة
procedure: إجراء
profession: مهنة
professional-noun: محترف
professor: أستاذ
profit: ربح
profitability: ربحية
progress: تقدُّم
project: مشروع
proof: إثبات
proposal: اقتراح
proposition: عرض
publisher: ناشر
pumpkin: يقطين
puppy: جرو
purpose: غرض
qualm: وخز ضمير
queen: ملكة
question: سؤال
radiator: مدفأة
rain: مطر
rainbow: قوس قزح
raincoat: معطف مطر
reader: قارئ
reason: سبب
reassurance: طمأنينة
receipt: إيصال
recipe: وصفة
recluse: منعزل
reconciliation: مصالحة
refrigerator: ثلاجة
refund: استرداد المبلغ
region: منطقة
remark: ملاحظة
remorse: ندم
removal: إزالة
rent-noun: إيجار
repair-noun: إصلاح
report: تقرير
reproach: لوم
requirement: متطلب
research: بحث
researcher: باحث
resemblance: تشابه
reservation: حجز
resident: ساكن
resilience: صمود
resource: مورد
restaurant: مطعم
restoration: ترميم
restroom: دورة مياه {dawrat miyāh}
result: نتيجة
rice: أرز
rift: قطيعة
right-entitlement: حق
ring: خاتم
risk: خطر
river: نهر
road: طريق
rock: صخرة
room: غرفة
roommate: زميل سكن
route: طريق
routine: روتين
rug: سجادة
rule: قاعدة
rumor: شائعة
runner: عدّاء
sacrifice: تضحية
safety: سلامة
sailor: بحّار
salad: سلطة
salary: راتب
sale: بيع
salt: ملح
sample: عينة
sandal: صندل
sandwich: شطيرة
sarcasm: سخرية
saturday: السبت
sauce: صلصة
savings: مدخرات
scarf: وشاح
schedule: جدول
scholarship: منحة
school: مدرسة
science: علم
scientist: عالِم
scooter: سكوتر
screenplay: سيناريو
seat: مقعد
second-time: ثانية
seed: بذرة
seedling: شتلة
seller: بائع
seminar: ندوة
sequel: جزء ثانٍ
service-transport: خدمة
setback: انتكاسة
shame: خجل
share-stock: سهم
shelf: رف
shift: مناوبة
ship: سفينة
shirt: قميص
shoe: حذاء
shoelace: رباط حذاء
shower: دش
side: جانب
side-effect: أثر جانبي
silence: صمت
silhouette: خيال
simplicity: بساطة
situation: وضع
sketch: رسم تخطيطي
sketchbook: دفتر رسم
sleep-noun: نوم
slice: شريحة
smell-noun: رائحة
smile-noun: ابتسامة
snail: حلزون
snowstorm: عاصفة ثلجية
soap: صابون
soccer: كرة القدم {kurat al-qadam}
sofa: أريكة
soil: تربة
solitude: عزلة
solution: حل
son: ابن
song: أغنية
sorrow: حزن
soul: روح
soup: حساء
south: جنوب
souvenir: تذكار
species: نوع
specimen: عينة
speech: خطاب
spelling: إملاء
spice: توابل
spider: عنكبوت
spontaneity: عفوية
spoon: ملعقة
spoonful: ملعقة
spring: ربيع
stain: بقعة
staircase: درج
stairs: درج
stamina: جَلَد
star: نجم
state: حالة
station: محطة
steel: فولاذ
stew: يخنة
stomachache: مغص
store: متجر
storm: عاصفة
story: قصة
stove: موقد
stranger: غريب
street: شارع
strength: قوة
stress: توتر
strong-point: نقطة قوة {nuqṭat quwwa}
student: طالب
studio: استوديو
study-noun: دراسة
subordinate: مرؤوس
subsidy: دعم
subtitle: ترجمة
suburb: ضاحية
success: نجاح
sugar: سكر
suit: بدلة
suitcase: حقيبة
summer: صيف
summit: قمة
sunday: الأحد
sunrise: شروق
sunset: غروب
supplier: مورّد
suspension: تعليق
sweater: كنزة
synopsis: ملخص
table: طاولة
tactic: تكتيك
talent: موهبة
task: مهمة
taxi: سيارة أجرة {sayyārat ujra}
tea: شاي
teacher: معلم
tear: دمعة
technical-drawing: رسم هندسي
telescope: تلسكوب
temptation: إغراء
tenacity: مثابرة
tenant: مستأجر
tennis: تنس
terms: شروط
terrace: شرفة
terrain: تضاريس
theater: مسرح
theory: نظرية
thermometer: ميزان حرارة
thesis: أطروحة
thief: لص
thing: شيء
thirst: عطش
ticket: تذكرة
tide: مد
time: وقت
time-occasion: مرة
times-period: أوقات
timidity: خجل
tomato: طماطم
tone: نبرة
top: قمة
tourist: سائح
towel: منشفة
town: بلدة
traffic: حركة المرور {ḥarakat al-murūr}
traffic-light: إشارة مرور {ishārat murūr}
train: قطار
tram: ترام
traveler: مسافر
tree: شجرة
trifle: أمر تافه
trip: رحلة
truck: شاحنة
trust-noun: ثقة
truth: حقيقة
tuesday: الثلاثاء
tulip: توليب
tunnel: نفق
umbrella: مظلة
university: جامعة
use-benefit: فائدة
vaccine: لقاح
valley: وادٍ
value: قيمة
van: شاحنة صغيرة
vase: مزهرية
vegetable: خضراوات
vegetation: غطاء نباتي
ventilation: تهوية
verge: وشك
vicinity: جوار
village: قرية
villager: قروي
vinegar: خل
violet: بنفسج
violin: كمان
virtuoso: عازف بارع
visa: تأشيرة
visit-noun: زيارة
visitor: زائر
voice: صوت
volcano: بركان
volunteer: متطوع
wage: أجر
wait-noun: انتظار
waiter: نادل
walk-noun: نزهة
wallet: محفظة
warning: تحذير
washing-machine: غسالة
watch-noun: ساعة
water: ماء
waterfall: شلال
waterfront: واجهة بحرية
wave: موجة
way: طريقة
way-route: طريق
website: موقع
wedding: زفاف
wedding-dress: فستان زفاف
weed: عشب ضار
week: أسبوع
whale: حوت
wheat: قمح
wife: زوجة
wildflower: زهرة برية
wind: ريح
window: نافذة
winner: فائز
winter: شتاء
woman: امرأة
wood: خشب
word: كلمة
work-noun: عمل
worker: عامل
workshop: ورشة
world: عالم
wound: جرح
wrist: معصم
writer: كاتب
yacht: يخت
year: سنة
yoga: يوغا
younger-sister: أخت صغرى
youth: شباب
zoology: علم الحيوان
able: قادر
absurd: سخيف
accustomed: معتاد
additional: إضافي
affordable: ميسور التكلفة
afraid: خائف
aghast: مصعوق
allergic: مصاب بالحساسية
alone: وحيد
ancient: قديم
annual: سنوي
antique: عتيق
apprehensive: متوجس
arduous: شاق
asleep: نائم
astonished: مندهش
austere: متقشف
averse: نافر
bad: سيئ
beautiful: جميل
big: كبير
black: أسود
blue: أزرق
brave: شجاع
bright: مضيء
brown: بني
bureaucratic: بيروقراطي
busy: مشغول
callous: قاسٍ
candid: صريح
certain: متأكد
cheap: رخيص
chilly: بارد
clean: نظيف
clear: واضح
close-adj: مقرّب
closed: مغلق
coastal: ساحلي
cognitive: معرفي
cold: بارد
comfortable: مريح
conciliatory: تصالحي
conscientious: مخلص
contemporary: معاصر
contractual: تعاقدي
convenient: مناسب
convinced: مقتنع
correct: صحيح
counterproductive: عكسي الأثر
cozy: مريح
credible: موثوق
crowded: مزدحم
curious: فضولي
cynical: متهكم
daily: يومي
dangerous: خطير
daunting: مخيف
dear: عزيز
delicious: لذيذ
delighted: مسرور
demanding: كثير المطالب
dense: كثيف
derelict: مهجور
detailed: مفصّل
detrimental: ضار
different: مختلف
difficult: صعب
disparaging: مهين
distant: بعيد
dry: جاف
durable: متين
easy: سهل
eccentric: غريب الأطوار
elaborate: متقن
elated: مبتهج
elderly: مسن
elegant: أنيق
embarrassed: محرج
eminent: بارز
empty: فارغ
energetic: نشيط
enormous: هائل
entitled: مستحق
ephemeral: زائل
ethical: أخلاقي
exhausted: منهك
exhausting: مرهق
expensive: غالٍ
experienced: متمرس
extra: إضافي
fake: مزيف
familiar: مألوف
famous: مشهور
fascinating: آسر
faulty: معيب
favorite: مفضل
ferocious: شرس
financial: مالي
fine-acceptable: مقبول
first: أول
fixed: ثابت
flexible: مرن
forgetful: كثير النسيان
forlorn: بائس
formal: رسمي
former-first: الأول
formidable: هائل
free-of-charge: مجاني
fresh: طازج
fried: مقلي
full: ممتلئ
furious: غاضب
future-adj: مستقبلي
generous: كريم
gentle: رقيق
genuine: حقيقي
glad: مسرور
gloomy: كئيب
good: جيد
great-degree: كبير
green: أخضر
haphazard: عشوائي
happy: سعيد
harmless: غير مؤذٍ
haughty: متعجرف
heavy: ثقيل
heavy-intense: غزير
helpful: مفيد
heroic: بطولي
high: مرتفع
horrible: فظيع
hostile: عدائي
hot: ساخن
huge: ضخم
human: بشري
hungry: جائع
icy: قارس
immense: هائل
impeccable: لا تشوبه شائبة
imperceptible: غير ملحوظ
impossible: مستحيل
independent: مستقل
indignant: ساخط
inexcusable: لا يُغتفر
infallible: معصوم
ingenious: بارع
inscrutable: غامض
insensitive: عديم اللباقة
insightful: ثاقب
ironic: ساخر
isolated: معزول
knowledgeable: مطّلع
large: كبير
last: أخير
last-previous: الماضي
lasting: دائم
late: متأخر
latter: الثاني
lazy: كسول
likely: مرجح
limitless: بلا حدود
local: محلي
lonely: وحيد
long: طويل
lost: تائه
loud: عالٍ
low: منخفض
ludicrous: سخيف
lyrical: شاعري
magnanimous: شهم
magnificent: رائع
main: رئيسي
married: متزوج
meager: زهيد
medieval: من العصور الوسطى
melancholy: حزين
meteorological: جوي
methodical: منهجي
meticulous: دقيق
mild: خفيف
mistaken: مخطئ
modern: حديث
modest-small: متواضع
monotonous: رتيب
monthly: شهري
naive: ساذج
narrow: ضيق
near-adj: قريب
necessary: ضروري
negligible: ضئيل
new: جديد
next: قادم
nice: لطيف
noisy: صاخب
numb: خدِر
obliged: ملزم
offended: مستاء
old: قديم
only-adj: وحيد
optimistic: متفائل
opulent: فخم
orange-color: برتقالي
ornate: مزخرف
outmoded: بالٍ
painstaking: مضنٍ
paramount: بالغ الأهمية
perceptive: فطن
perfect: مثالي
phenomenal: مذهل
plain: بسيط
plausible: معقول
pleasant: ممتع
poisonous: سام
popular: محبوب
possible: ممكن
precious: ثمين
prestigious: مرموق
profound: عميق
prohibitive: باهظ
prone: عرضة
proud: فخور
public: عامّ
punctual: دقيق في المواعيد
quiet: هادئ
rare: نادر
raw: نيء
ready: جاهز
realistic: واقعي
reasonable: معقول
red: أحمر
refreshing: منعش
regular: منتظم
reliable: موثوق
relieved: مرتاح
remarkable: لافت
resounding: مدوٍّ
retired: متقاعد
rickety: متهالك
right-person: محق
rural: ريفي
safe: آمن
salty: مالح
same: نفس
sarcastic: ساخر
satisfied: راضٍ
scared: خائف
second: ثانٍ
sedentary: خامل
sensible: عاقل
sentimental: عاطفي
serious: جاد
sharp: حاد
short: قصير
sick: مريض
small: صغير
smooth: ناعم
soft: ناعم
solar: شمسي
sole: وحيد
solitary: منفرد
spacious: واسع
spare: احتياطي
special: خاص
spicy: حار
spontaneous: عفوي
steep: شديد الانحدار
still-motionless: ساكن
strange: غريب
stray: ضال
stressful: مجهد
strict: صارم
stringent: صارم
structural: هيكلي
stuffy: خانق
suburban: في الضواحي
superficial: سطحي
superfluous: زائد
surprised: متفاجئ
tacit: ضمني
tactful: لبق
talented: موهوب
tall: طويل
technical: تقني
tedious: ممل
third: ثالث
thoughtful: مراعٍ
timid: خجول
tiny: صغير جدًا
tired: متعب
touched: متأثر
tranquil: هادئ
treacherous: غادِر
true: صحيح
unable: عاجز
unaware: غافل
uncanny: عجيب
unemployed: عاطل عن العمل
unequivocal: قاطع
unexpected: غير متوقع
unlikely: مستبعد
unnerving: مقلق
unusual: غير عادي
upset: منزعج
urban: حضري
urgent: عاجل
useful: مفيد
useless: عديم الفائدة
warm: دافئ
wary: حذر
wealthy: ثري
well-paid: مجزٍ
white: أبيض
whole: كامل
wild: بري
wise: حكيم
wooden: خشبي
worth: جدير
young: شاب
abroad: في الخارج
admittedly: صحيح أنّ
again: مجددًا
ahead: إلى الأمام
all-the-more: أكثر فأكثر
almost: تقريبًا
already: بالفعل
always: دائمًا
anyway: على أي حال
at-first: في البداية
at-least: على الأقل
at-that-time: آنذاك
away: بعيدًا
back: إلى الوراء
barely: بالكاد
beforehand: مسبقًا
bravely: بشجاعة
by-mistake: بالخطأ
calmly: بهدوء
carefully: بعناية
clearly: بوضوح
completely: تمامًا
confidently: بثقة
constantly: باستمرار
correctly: بشكل صحيح
desperately: بشدة
differently: بشكل مختلف
diligently: باجتهاد
earlier: في وقت أبكر
early: مبكرًا
easily: بسهولة
enormously: إلى حد هائل
entirely: كليًا
eventually: في النهاية
ever: يومًا
everywhere: في كل مكان
exactly: بالضبط
far: بعيدًا
fiercely: بشراسة
finally: أخيرًا
first-adv: أولًا
first-time: لأول مرة
fluently: بطلاقة
for-free: مجانًا
formerly: سابقًا
frankly: بصراحة
generally: عمومًا
generously: بسخاء
gently: برفق
gladly: بكل سرور
happily: بسعادة
hard-adv: بجد
hardly: بالكاد
hardly-ironic: ليس بالضبط
heavily: بغزارة
here: هنا
high-adv: عاليًا
hysterically: بشكل هستيري
immediately: فورًا
in-detail: بالتفصيل
in-person: شخصيًا
incidentally: بالمناسبة
indefinitely: إلى أجل غير مسمى {ilā ajal ghayr musammā}
inside-adv: في الداخل
instinctively: غريزيًا
irrevocably: بلا رجعة
just: للتو
last-night: البارحة
late-adv: متأخرًا
later: لاحقًا
legally: قانونًا
long-ago: منذ زمن بعيد
long-time: طويلًا
loudly: بصوت عالٍ
necessarily: بالضرورة
nervously: بتوتر
never: أبدًا
nevertheless: مع ذلك
normally: عادةً
notoriously: كما هو معروف
now: الآن
of-course: طبعًا
often: كثيرًا
on-reflection: بعد التفكير
on-time: في الموعد
once: مرة
once-formerly: يومًا ما
one-day: ذات يوم
online: عبر الإنترنت
outdoors: في الهواء الطلق
outside-adv: في الخارج
overnight: بين ليلة وضحاها
patiently: بصبر
perhaps: ربما
precisely: تحديدًا
probably: على الأرجح
proudly: بفخر
quickly: بسرعة
quietly: بهدوء
quite-possibly: من المحتمل جدًا
rarely: نادرًا
rather: نوعًا ما
really: حقًا
reluctantly: على مضض
respectively: على التوالي
right-direction: يمينًا
secretly: سرًا
seldom: قلما
significantly: بشكل ملحوظ
silently: بصمت
simply: ببساطة
slightly: قليلًا
slowly: ببطء
smugly: بزهو
sometimes: أحيانًا
somewhat: بعض الشيء
soon: قريبًا
still: ما زال
substantially: إلى حد كبير
suddenly: فجأة
sufficiently: بما يكفي
surreptitiously: خلسة
terribly: للغاية
there: هناك
today: اليوم
together: معًا
tomorrow: غدًا
tonight: الليلة
twice: مرتين
unfortunately: للأسف
unusually: على غير العادة
upstairs: في الطابق العلوي
usually: عادةً
warmly: بحرارة
well: جيدًا
wholly: كليًا
wistfully: بحنين
yesterday: أمس
yet: بعدُ
