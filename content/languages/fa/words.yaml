mia: میا
ms-novak: خانم نواک
nina: نینا
sara: سارا
leo: لئو
mr-silva: آقای سیلوا
omar: عمر
tom: تام
cairo: قاهره
canada: کانادا
india: هند
paris: پاریس
tokyo: توکیو
a-few: چند
a-little: کمی
about: دربارهٔ
about-to: در شرف {dar shorof-e}
across: سراسر {sarāsar-e}
after: بعد از
against: در برابر {dar barābar-e}
ago: پیش
all: همه
along: در امتداد {dar emtedād-e}
also: هم
although: با اینکه
among: میان {miyān-e}
and: و
any: هر
anyone: کسی
anything: چیزی
anything-but: هر چیزی جز
around: دور {dowr-e}
as: به‌عنوان
as-if: انگار
as-long-as: به شرطی که
as-soon-as: به‌محض اینکه
at: در
because: چون
because-of: به‌خاطر
before: قبل از
behind: پشت {posht-e}
between: بین
both: هر دو
but: اما
but-rather: بلکه
by: به‌وسیلهٔ
congratulations: مبارک باشد
despite: با وجود {bā vojud-e}
down: پایین
during: هنگام
each-other: یکدیگر
eight: هشت
either: یا
enough: کافی
even: حتی
even-if: حتی اگر
every: هر
everyone: همه
everything: همه‌چیز
excuse-me: ببخشید
far-from: برعکس {bar'aks-e}
few: اندک
five: پنج
for: برای
for-duration: به مدت {be moddat-e}
forty: چهل
four: چهار
from: از
he: او (مرد)
her: مال او (زن) {māl-e u (zan)}
his: مال او (مرد) {māl-e u (mard)}
how: چطور
how-long: چند وقت
how-many: چند تا
how-much: چقدر
however: اما
i: من
if: اگر
in: در
in-accordance-with: طبق
in-case: مبادا
in-front: جلو
in-terms-of: از نظر {az nazar-e}
in-view-of: با توجه به
instead-of: به‌جای
into: به داخل {be dākhel-e}
it: آن
its: مال آن {māl-e ān}
judging-by: با توجه به
just-as: همان‌طور که
least: کمترین
less: کمتر
let-alone: چه رسد به
like-similar: مثل
little-amount: کم
many: زیاد
million: میلیون
more: بیشتر
most: بیشترین
much: خیلی
my: مال من {māl-e man}
near: نزدیک {nazdik-e}
neither: نه
next-to: کنار
nine: نُه {noh}
no: نه
no-matter: هر
no-sooner: هنوز … که
nobody: هیچ‌کس
none: هیچ
nor: و نه
not: نه
nothing: هیچ‌چیز
oclock: ساعت {sā'at-e}
of: از
on: روی
on-condition-that: به شرطی که
one: یک
one-general: آدم
only: فقط
or: یا
other: دیگر
otherwise: وگرنه
our: مال ما {māl-e mā}
out: بیرون
outside-of: بیرون از
over: بالای
owing-to: به‌دلیل
own: خود
please: لطفاً
plenty: فراوان
provided-that: مشروط بر اینکه
self: خود
several: چندین
she: او (زن)
since: از
six: شش
so: برای همین
so-degree: آن‌قدر
so-that: تا
some: مقداری
someone: کسی
something: چیزی
sorry: ببخشید
such: چنین
ten: ده
than: از
thank-you: ممنون
that: آن
that-clause: که
their: مال آن‌ها {māl-e ānhā}
then: بعد
they: آن‌ها
thirty: سی
this: این
three: سه
through: از میان {az miyān-e}
throughout: در طول {dar tul-e}
thus: همین‌طور
to: به
too: زیادی
toward: به‌طرف
twelve: دوازده
twenty: بیست
two: دو
under: زیر
unless: مگر اینکه
until: تا
up: بالا
very: خیلی
we: ما
what: چه
whatever: هرچه
when: کِی {key}
when-link: وقتی
where: کجا
where-from: از کجا
where-link: جایی که
where-to: به کجا
whereas: درحالی‌که
wherever: هر جا
whether: آیا
which: کدام
whichever: هرکدام
while: وقتی
who: چه کسی
whoever: هر کس
whose: مال چه کسی {māl-e che kasi}
whose-link: که
why: چرا
with: با
with-all-due-respect: با کمال احترام {bā kamāl-e ehterām}
with-regard-to: در خصوص {dar khosus-e}
within: ظرف {zarf-e}
without: بدون
yes: بله
you: تو
you-plural: شما
your: مال تو {māl-e to}
abhor: بیزار بودن
accept: پذیرفتن
accrue: تعلق گرفتن
act: عمل کردن
add: اضافه کردن
adhere: رعایت کردن
admire: تحسین کردن
admit: اعتراف کردن
adore: عاشق بودن
affect: اثر گذاشتن
afford: از پس هزینه برآمدن {az pas-e hazine barāmadan}
agree-consent: قبول کردن
alleviate: تسکین دادن
allot: اختصاص دادن
analyze: تحلیل کردن
announce: اعلام کردن
answer: جواب دادن
apologize: عذرخواهی کردن
appear: ظاهر شدن
appreciate: قدردان بودن
argue: دعوا کردن
arise: پیش آمدن
arrest: دستگیر کردن
arrive: رسیدن
ask: پرسیدن
ask-for: خواستن
ask-request: خواستن
attack: حمله کردن
attend: شرکت کردن
attract: جذب کردن
automate: خودکار کردن
avoid: پرهیز کردن
babysit: بچه نگه داشتن
bake: پختن
bark: پارس کردن
be: بودن
become: شدن
beg: التماس کردن
begin: شروع کردن
believe: باور کردن
belong: تعلق داشتن
bequeath: به ارث گذاشتن
blame: سرزنش کردن
blow: وزیدن
boil: آب‌پز کردن
book-verb: رزرو کردن
borrow: قرض گرفتن
break-down: خراب شدن
break-intransitive: شکستن
bring: آوردن
brood: غصه خوردن
build: ساختن
burn: سوزاندن
burn-intransitive: سوختن
buy: خریدن
call: زنگ زدن
call-name: نامیدن
calm-verb: آرام کردن
can: توانستن
cancel: لغو کردن
carry: حمل کردن
catch: گرفتن
catch-fire: آتش گرفتن
catch-transport: رسیدن
cause: باعث شدن
celebrate: جشن گرفتن
change: تغییر دادن
change-intransitive: تغییر کردن
change-mind: نظر عوض کردن
charge-battery: شارژ کردن
cheat-swindle: کلاه گذاشتن
check: بررسی کردن
chew: جویدن
choose: انتخاب کردن
chop: خرد کردن
clap: دست زدن
clean-verb: تمیز کردن
clear-disperse: کنار رفتن {kenār raftan}
climb: بالا رفتن
close: بستن
clutch: محکم گرفتن
collaborate: همکاری کردن
collect: جمع کردن
collide: تصادف کردن
come: آمدن
commute: رفت‌وآمد کردن
compare: مقایسه کردن
complain: شکایت کردن
complicate: پیچیده کردن
comply: رعایت کردن
concede: قبول داشتن
concentrate: تمرکز کردن
conclude: نتیجه گرفتن
condone: چشم‌پوشی کردن
confess: اعتراف کردن
confide: درددل کردن
confirm: تأیید کردن
confuse-mix-up: اشتباه گرفتن
consider: در نظر گرفتن
consider-regard: دانستن
consult: مشورت کردن
contain: داشتن
continue: ادامه دادن
cook: آشپزی کردن
cooperate: همکاری کردن
cost: هزینه داشتن
cough: سرفه کردن
crawl: خزیدن
create: ایجاد کردن
creep: پاورچین رفتن
criticize: انتقاد کردن
cross: عبور کردن
cry: گریه کردن
cut: بریدن
damage-verb: آسیب زدن
dance: رقصیدن
daydream: خیال‌بافی کردن
deceive: فریب دادن
decide: تصمیم گرفتن
decline: رد کردن
decorate: تزیین کردن
deliver: تحویل دادن
demand: درخواست کردن
demolish: خراب کردن
depend: بستگی داشتن
deprive: محروم کردن
descend: پایین آمدن
describe: توصیف کردن
design-verb: طراحی کردن
destroy: نابود کردن
die: مردن
diminish: کاهش یافتن
dine: شام خوردن
disappear: ناپدید شدن
discover: کشف کردن
discuss: بحث کردن
disperse: پراکنده شدن
do: کردن
donate: اهدا کردن
draw: کشیدن
drink: نوشیدن
drive: رانندگی کردن
drown: غرق شدن
dye: رنگ کردن
eat: خوردن
ebb: فروکش کردن
echo-verb: طنین انداختن
edit: ویرایش کردن
emulate: الگو گرفتن
end-verb: تمام شدن
enter: وارد شدن
estimate: برآورد کردن
evoke: زنده کردن
exaggerate: اغراق کردن
examine: بررسی کردن
excuse-verb: توجیه کردن
exist: وجود داشتن
exit: خارج شدن
expect: انتظار داشتن
expire: منقضی شدن
explain: توضیح دادن
express: ابراز کردن
fabricate: سرهم کردن
fail: شکست خوردن
fail-to: کوتاهی کردن
fall: افتادن
fall-asleep: به خواب رفتن
fear-verb: ترسیدن
feed: غذا دادن
feel: احساس کردن
feign: تظاهر کردن
fight: جنگیدن
finance-verb: تأمین مالی کردن {ta'min-e māli kardan}
find: پیدا کردن
finish: تمام کردن
finish-rank: مقام آوردن
fish-verb: ماهیگیری کردن
fit: اندازه بودن
fix: درست کردن
flatter: چاپلوسی کردن
flicker: سوسو زدن
flourish: رشد کردن
fluctuate: نوسان کردن
fly: پرواز کردن
follow: دنبال کردن
follow-advice: عمل کردن
follow-logically: نتیجه شدن
forfeit: از دست دادن
forget: فراموش کردن
forgive: بخشیدن
formulate: بیان کردن
frown: اخم کردن
fry: سرخ کردن
fulfill: ایفا کردن
gasp: بند آمدن نفس {band āmadan-e nafas}
gather: جمع شدن
gaze: چشم دوختن
get: گرفتن
giggle: ریز خندیدن
give: دادن
gnaw: جویدن
go: رفتن
go-out: بیرون رفتن
go-shopping: به خرید رفتن
grab: گرفتن
grow: افزایش یافتن
grow-up: بزرگ شدن
grumble: غر زدن
haggle: چانه زدن
hand-out: پخش کردن
hand-verb: دادن
hang: آویزان بودن
happen: اتفاق افتادن
harm-verb: آسیب زدن
hate: متنفر بودن
have: داشتن
hear: شنیدن
help: کمک کردن
herald: خبر دادن
hesitate: تردید کردن
hinder: مختل کردن
hire: استخدام کردن
hit: زدن
hold: نگه داشتن
hold-event: برگزار کردن
honk: بوق زدن
huddle: کز کردن
hug: بغل کردن
hunt: شکار کردن
hurt-injure: آسیب زدن
identify: شناسایی کردن
ignore: نادیده گرفتن
include: شامل شدن
influence-verb: تأثیر گذاشتن
inherit: به ارث بردن
insist: اصرار داشتن
inspire: الهام بخشیدن
interrupt: قطع کردن
interview-verb: مصاحبه کردن
invite: دعوت کردن
iron-verb: اتو کردن
itch: خاریدن
keep: نگه داشتن
keep-store: نگه داشتن
kiss: بوسیدن
knit: بافتن
know: دانستن
know-person: شناختن
lack: کم داشتن
lament: افسوس خوردن
land-verb: فرود آمدن
last-verb: طول کشیدن
laugh: خندیدن
lead-to: منجر شدن
learn: یاد گرفتن
leave: رفتن
leave-behind: گذاشتن
leave-in-state: کردن
lend: قرض دادن
let: اجازه دادن
lie: قرار داشتن
like: دوست داشتن
listen: گوش دادن
live: زندگی کردن
lock: قفل کردن
look: نگاه کردن
look-for: دنبال چیزی گشتن {donbāl-e chizi gashtan}
look-seem: به نظر رسیدن
lose: گم کردن
lose-game: باختن
love: عاشق بودن
maintain: نگهداری کردن
make: درست کردن
manage: موفق شدن
march-verb: رژه رفتن
may: ممکن بودن
may-allowed: اجازه داشتن
mean: معنی دادن
measure: اندازه گرفتن
mediate: میانجیگری کردن
meet: ملاقات کردن
meet-satisfy: احراز کردن
melt: آب شدن
mention: اشاره کردن
misplace: گم کردن
miss: جا ماندن
miss-event: از دست دادن
misunderstand: اشتباه فهمیدن
move: تکان خوردن
multiply: فزونی یافتن
must: باید
must-deduction: باید
need: لازم داشتن
neglect: غفلت کردن
nod: سر تکان دادن
notice: متوجه شدن
obey: اطاعت کردن
offend: رنجاندن
offer: پیشنهاد کردن
open: باز کردن
order: سفارش دادن
outweigh: چربیدن
overestimate: دست‌بالا گرفتن
oversee: نظارت کردن
own-verb: صاحب بودن
pack: بستن
paint: رنگ کردن
pass: رد شدن
pass-exam: قبول شدن
pay: پرداخت کردن
peel: پوست کندن
perch: نشستن
pin-verb: سنجاق کردن
plan-verb: قصد داشتن
play: بازی کردن
play-music: نواختن
plummet: سقوط کردن
plunge: شیرجه زدن
portray: به تصویر کشیدن
postpone: عقب انداختن
pounce: پریدن
pound-beat: تپیدن
practice-verb: تمرین کردن
praise: تعریف کردن
prefer: ترجیح دادن
prepare: آماده کردن
press: فشار دادن
print: چاپ کردن
prolong: تمدید کردن
promise: قول دادن
pronounce: تلفظ کردن
protect: محافظت کردن
prove: ثابت کردن
provoke: برانگیختن
publish: منتشر کردن
pull: کشیدن
push: هل دادن
put: گذاشتن
rain-verb: باران باریدن
raise: بالا بردن
raise-question: مطرح کردن
reach: رسیدن
read: خواندن
realize: فهمیدن
reassure: دلگرمی دادن
rebuild: بازسازی کردن
rebuke: توبیخ کردن
receive: دریافت کردن
recognize: شناختن
recommend: توصیه کردن
reduce: کاهش دادن
refund-verb: مسترد کردن
refuse: رد کردن
register: ثبت‌نام کردن
regret: متأسف بودن
reject: رد کردن
relax: آرام شدن
rely: متکی بودن
remain: ماندن
remember: به یاد آوردن
reminisce: یاد کردن
remove: کندن
renew: تمدید کردن
renovate: نوسازی کردن
rent-verb: اجاره کردن
repair: تعمیر کردن
repay: بازپرداخت کردن
reply: جواب دادن
report-verb: گزارش دادن
require: ملزم کردن
rescue: نجات دادن
resent: رنجیدن
resign: استعفا دادن
respect-verb: احترام گذاشتن
respond: پاسخ دادن
return: برگشتن
revise: بازنگری کردن
ring-verb: زنگ زدن
rise: بالا رفتن
rub: مالیدن
ruin: خراب کردن
rumble: غرش کردن
run: دویدن
run-away: فرار کردن
rush-in: سراسیمه وارد شدن
rustle: خش‌خش کردن
sacrifice-verb: فداکاری کردن
sail: با قایق رفتن
save: نجات دادن
save-economize: صرفه‌جویی کردن
save-money: پس‌انداز کردن
say: گفتن
scrutinize: موشکافی کردن
search: گشتن
search-through: گشتن
see: دیدن
seem: به نظر رسیدن
sell: فروختن
send: فرستادن
serve: سرو کردن
set-clock: تنظیم کردن
share: شریک شدن
shave: اصلاح کردن
shimmer: درخشیدن
should: بهتر است
shout: داد زدن
show: نشان دادن
shrink: کاهش یافتن
sigh: آه کشیدن
sign: امضا کردن
sing: آواز خواندن
singe: نیم‌سوز کردن
sink-verb: غرق شدن
sit: نشستن
sit-down: نشستن
skew: مخدوش کردن
sleep: خوابیدن
smell: بو دادن
smile: لبخند زدن
snore: خروپف کردن
solve: حل کردن
sound-verb: به نظر رسیدن
speak: صحبت کردن
speculate: گمانه‌زنی کردن
spend: خرج کردن
spend-time: گذراندن
sprout: جوانه زدن
squander: به باد دادن
stand: ایستادن
stand-up: برخاستن
stare: خیره شدن
start: شروع کردن
stay: ماندن
steal: دزدیدن
step-verb: پا گذاشتن
stipulate: تصریح کردن
stir: هم زدن
stop: توقف کردن
stop-doing: دست کشیدن
study: درس خواندن
submit: ارائه دادن
subsidize: یارانه دادن
substantiate: اثبات کردن
succeed: موفق شدن
succumb: تسلیم شدن
suffer: رنج بردن
suffice: کافی بودن
suggest: پیشنهاد کردن
support: حمایت کردن
survive: زنده ماندن
suspect: گمان کردن
swap: عوض کردن
sweep: جارو کردن
swim: شنا کردن
take: برداشتن
take-medicine: خوردن
take-out: بیرون آوردن
take-part: شرکت کردن
take-somewhere: بردن
take-time: طول کشیدن
take-transport: سوار شدن
talk: حرف زدن
taste-verb: چشیدن
teach: یاد دادن
teem: مملو بودن
tell: گفتن
tell-instruct: گفتن
tend: گرایش داشتن
test-verb: آزمودن
thank: تشکر کردن
think: فکر کردن
throw: پرتاب کردن
tidy-verb: مرتب کردن
tie: بستن
touch: دست زدن
translate: ترجمه کردن
travel: سفر کردن
treat-medically: درمان کردن
trust: اعتماد کردن
try: سعی کردن
try-on: امتحان کردن
turn: پیچیدن
turn-back: برگشتن
turn-off: خاموش کردن
turn-out: معلوم شدن
underestimate: دست‌کم گرفتن
understand: فهمیدن
unpack: خالی کردن
unplug: از برق کشیدن
unravel: گشودن
update: به‌روز کردن
use: استفاده کردن
value-verb: ارزش قائل بودن
vanish: غیب شدن
vindicate: حقانیت کسی را ثابت کردن {haghghāniyat-e kasi rā sābet kardan}
visit: دیدن کردن
wait: صبر کردن
wake-up: بیدار شدن
walk: پیاده رفتن
want: خواستن
warn: هشدار دادن
wash: شستن
waste: هدر دادن
watch: تماشا کردن
weaken: ضعیف کردن
wear: پوشیدن
whisper: پچ‌پچ کردن
win: برنده شدن
wish: آرزو کردن
withdraw: انصراف دادن
wonder: از خود پرسیدن
work: کار کردن
work-function: کار کردن
worry: نگران بودن
worry-someone: نگران کردن
write: نوشتن
yawn: خمیازه کشیدن
ability: توانایی
accident: تصادف
accountant: حسابدار
accuracy: دقت
address: نشانی
admirer: خاطرخواه
advantage: مزیت
advertising: تبلیغات
advice: توصیه
afternoon: بعدازظهر
agility: چابکی
agreement: توافق‌نامه
airline: شرکت هواپیمایی {sherkat-e havāpeymāyi}
airport: فرودگاه
alarm-clock: ساعت زنگ‌دار {sā'at-e zangdār}
amateur: آماتور
amazement: شگفتی
amount: مقدار
animal: حیوان
ankle: مچ پا {moch-e pā}
annex: ساختمان الحاقی {sākhtemān-e elhāghi}
anniversary: سالگرد
anonymity: گمنامی
answer-noun: جواب
anthology: گلچین
anthropology: انسان‌شناسی
apartment: آپارتمان
apology: عذرخواهی
applause: تشویق
apple: سیب
appliance: وسیلهٔ برقی
applicant: متقاضی
application: درخواست
appointment: نوبت
apprentice: شاگرد
apprenticeship: کارآموزی
april: آوریل
aptitude: استعداد
architect: معمار
architecture: معماری
area: منطقه
argument-quarrel: جروبحث
armchair: مبل
army: لشکر
article: مقاله
artifact: دست‌ساخته
artist: هنرمند
assistant: دستیار
attention: توجه
audience: تماشاگران
authenticity: اصالت
author: نویسنده
back-body: کمر
backpack: کوله‌پشتی
backup: نسخهٔ پشتیبان
bag: کیف
baker: نانوا
bakery: نانوایی
balcony: بالکن
bank: بانک
banker: بانکدار
basement: زیرزمین
basket: سبد
bathroom: حمام
beach: ساحل
beard: ریش
bed: تخت
bedroom: اتاق‌خواب
bee: زنبور
beginner: مبتدی
beginning: ابتدا
behavior: رفتار
bell: ناقوس
belongings: وسایل
bench: نیمکت
beneficiary: ذی‌نفع
bestseller: کتاب پرفروش {ketāb-e porforush}
bicycle: دوچرخه
bill: صورت‌حساب
biodiversity: تنوع زیستی {tanavvo'-e zisti}
biology: زیست‌شناسی
birthday: تولد
blanket: پتو
blister: تاول
boat: قایق
body: بدن
bone: استخوان
book: کتاب
booking: رزرو
border: مرز
boss: رئیس
bottle: بطری
bottom: ته
bouquet: دسته‌گل
bowl: کاسه
box: جعبه
bracelet: دستبند
branch: شاخه
bread: نان
breakfast: صبحانه
brevity: ایجاز
bribe: رشوه
bridge: پل
brochure: بروشور
budget: بودجه
building: ساختمان
burglar: دزد
bus: اتوبوس
butter: کره
button: دکمه
buyer: خریدار
cabbage: کلم
cable: کابل
cafe: کافه
cake: کیک
calamity: مصیبت
calculation: محاسبه
campaign: کارزار
candidate: داوطلب
candle: شمع
canoe: قایق پارویی {ghāyegh-e pāruyi}
car: ماشین
carpenter: نجار
carrot: هویج
case: صورت
castle: قلعه
cat: گربه
cave: غار
ceiling: سقف
celebrity: آدم مشهور {ādam-e mashhur}
cellar: زیرزمین
cello: ویولن‌سل
century: قرن
chair: صندلی
change-noun: تغییر
chapter: فصل
character-story: شخصیت
cheese: پنیر
cherry: گیلاس
chess: شطرنج
child: بچه
chimney: دودکش
chocolate: شکلات
circle: دایره
claim-noun: ادعا
classroom: کلاس
client: مشتری
climate: آب‌وهوا
clinic: درمانگاه
clock: ساعت
closet: کمد
closing-time: وقت تعطیلی {vaght-e ta'tili}
coal: زغال‌سنگ
coast: ساحل
coat: پالتو
coffee: قهوه
cold-noun: سرما
collaboration: همکاری
collapse-noun: فروپاشی
colleague: همکار
collection: مجموعه
color: رنگ
commodity: کالا
communication: ارتباط
community: جامعه
companionship: هم‌نشینی
company: شرکت
compensation: غرامت
competition: مسابقه
complaint: شکایت
concern: دغدغه
concert: کنسرت
conductor: رهبر ارکستر {rahbar-e orkestr}
conference: همایش
conference-room: اتاق جلسه {otāgh-e jalase}
confidence: اعتمادبه‌نفس
conjecture: گمانه‌زنی
consternation: بهت
constraint: محدودیت
consultation: مشورت
contest: مسابقه
contract: قرارداد
contractor: پیمانکار
cook-noun: آشپز
cookie: کلوچه
cooking: آشپزی
copy: نسخه
copy-imitation: بدل
corner: نبش
corporation: شرکت
correlation: همبستگی
cost-noun: هزینه
cottage: کلبه
counsel: راهنمایی
country: کشور
countryside: روستا
course-direction: مسیر
criterion: معیار
critic: منتقد
criticism: انتقاد
crowd: جمعیت
crumb: خرده
cup: فنجان
curator: موزه‌دار
current-water: جریان
curtain: پرده
customer: مشتری
cyclist: دوچرخه‌سوار
damage: آسیب
data: داده‌ها
date: تاریخ
daughter: دختر
dawn: سپیده‌دم
day: روز
daytime: روز
debt: بدهی {bedehi}
decade: دهه
deceit: فریب
decision: تصمیم
degree: اندازه
delay: تأخیر
delivery: ارسال
demolition: تخریب
dentist: دندان‌پزشک
deposit: بیعانه
derision: تمسخر
desert: کویر
design: طرح
desire: میل
desk: میز
dessert: دسر
diagram: نمودار
difference: تفاوت
dinner: شام
diploma: مدرک
director: مدیر
discount: تخفیف
discovery: کشف
dishes: ظرف‌ها
dismay: ناراحتی
dispute: اختلاف
doctor: پزشک
document: سند
dog: سگ
doll: عروسک
door: در
doubt-noun: تردید
draft: پیش‌نویس
drawback: عیب
drawing: نقاشی
dress: لباس
driver: راننده
drought: خشکسالی
drudgery: بیگاری
duty: وظیفه
eagle: عقاب
ear: گوش
economy: اقتصاد
editor: ویراستار
egg: تخم‌مرغ
electricity: برق
elephant: فیل
elevator: آسانسور
embassy: سفارت
employee: کارمند
employer: کارفرما
end: انتها
ending: آخر
energy: انرژی
engine: موتور
engineer: مهندس
english: انگلیسی
entrance: ورودی
envelope: پاکت
environment: محیط‌زیست
equipment: تجهیزات
evening: شب
evidence: شواهد
exam: امتحان
exhibition: نمایشگاه
experience: تجربه
experiment: آزمایش
expert: کارشناس
explanation: توضیح
explosion: انفجار
extent: حد
extinction: انقراض
eye: چشم
fabric: پارچه
face: صورت
fact: واقعیت
factory: کارخانه
fame: شهرت
family: خانواده
farm: مزرعه
father: پدر
fatigue: خستگی
fear: ترس
fence: حصار
ferry: کشتی
festival: جشنواره
fever: تب
field: کشتزار
figure-number: رقم
figure-person: پیکر
final-match: فینال
finger: انگشت
fire-blaze: آتش‌سوزی
firefighter: آتش‌نشان
fireplace: شومینه
fish: ماهی
flattery: چاپلوسی
flavor: مزه
flaw: عیب
flight: پرواز
flood: سیل
flower: گل
flute: فلوت
fog: مه
food: غذا
food-additive: افزودنی خوراکی {afzudani-ye khorāki}
foot: پا
forecast: پیش‌بینی
fossil: فسیل
fountain: فواره
friday: جمعه
fridge: یخچال
friend: دوست
friendship: دوستی
fruit: میوه
frustration: کلافگی
frying-pan: ماهیتابه
furniture: اثاث
future: آینده
gale: تندباد
gallery: گالری
garage: گاراژ
garden: باغ
gardener: باغبان
garlic: سیر
gate: دروازه
gem: جواهر
genius: نابغه
gift: هدیه
glasses: عینک
glove: دستکش
goalkeeper: دروازه‌بان
goods: کالا
goose: غاز
gourmet: خوش‌خوراک
graduation: فارغ‌التحصیلی
grass: چمن
grievance: اعتراض
guest: مهمان
guidebook: کتاب راهنما {ketāb-e rāhnamā}
guitar: گیتار
gym: باشگاه
habit: عادت
hand: دست
happiness: خوشبختی
harbor: بندر
hat: کلاه
head: سر
headline: تیتر
heart: قلب
heating: گرمایش
hedge: پرچین
helicopter: بالگرد
helmet: کلاه ایمنی {kolāh-e imeni}
help-noun: کمک
hero: قهرمان
hero-brave: قهرمان
heroine: قهرمان زن {ghahremān-e zan}
highway: بزرگراه
hill: تپه
holiday: روز تعطیل {ruz-e ta'til}
home: خانه
honey: عسل
hospital: بیمارستان
hostel: مسافرخانه
hotel: هتل
hour: ساعت
house: خانه
hunger: گرسنگی
husband: شوهر
hypothesis: فرضیه
ice: یخ
ice-cream: بستنی
idea: ایده
idiosyncrasy: خصلت عجیب {kheslat-e ajib}
illness: بیماری
income: درآمد
infection: عفونت
ingredient: ماده
inheritance: ارث
injustice: بی‌عدالتی
insect: حشره
inside: داخل
inspection: بازرسی
instrument: ساز
insurance: بیمه
intention: قصد
interest-money: بهره
intermediary: واسطه
intuition: شهود
investigation: تحقیقات
investor: سرمایه‌گذار
invoice: فاکتور
iron: آهن
island: جزیره
itinerary: برنامهٔ سفر
jacket: کت
jam: مربا
jargon: اصطلاحات
jazz: جاز
job: شغل
job-interview: مصاحبه
journalism: روزنامه‌نگاری
journalist: روزنامه‌نگار
journey: سفر
joy: شادی
judge-contest: داور
judgment: قضاوت
juice: آب‌میوه
key: کلید
kind: نوع
kitchen: آشپزخانه
kitten: بچه‌گربه
knack: ذوق
knife: چاقو
laboratory: آزمایشگاه
lack-noun: کمبود
ladder: نردبان
lake: دریاچه
landlady: صاحب‌خانه
landlord: صاحب‌خانه
language: زبان
lap: زانو
laptop: لپ‌تاپ
lawyer: وکیل
leak-noun: نشتی
lease: اجاره‌نامه
lecture: سخنرانی
lesson: درس
letter: نامه
lettuce: کاهو
library: کتابخانه
life: زندگی
light: نور
light-lamp: چراغ
lighting: روشنایی
likelihood: احتمال
list: فهرست
loan: وام
logo: لوگو
loss: نابودی
luck: شانس
luggage: بار
malfunction: نقص
malice: بدخواهی
man: مرد
manager: مدیر
manufacturer: تولیدکننده
manuscript: دست‌نوشته
map: نقشه
marathon: ماراتن
mark: لکه
market: بازار
marriage: زندگی مشترک {zendegi-ye moshtarak}
masterpiece: شاهکار
material: ماده
matter: موضوع
meadow: چمنزار
meal: غذا
meaning: معنا
meat: گوشت
mechanic: مکانیک
mechanism: سازوکار
medal: مدال
medication: دارو
medicine: دارو
meeting: جلسه
melody: آهنگ
memory: حافظه
memory-recollection: خاطره
menu: منو
merger: ادغام
merit: حُسن {hosn}
message: پیام
method: روش
methodology: روش‌شناسی
microscope: میکروسکوپ
middle: وسط
midnight: نیمه‌شب
milk: شیر
mill: آسیاب
millionaire: میلیونر
mind: ذهن
minute: دقیقه
mirror: آینه
mistake: اشتباه
misunderstanding: سوءتفاهم
mixture: مخلوط
model-original: الگو
moment: لحظه
monday: دوشنبه
money: پول
month: ماه
moonlight: مهتاب
morning: صبح
mother: مادر
motorcycle: موتورسیکلت
mountain: کوه
mountaineer: کوهنورد
mouse: موش
mouth: دهان
movie: فیلم
museum: موزه
mushroom: قارچ
music: موسیقی
musical-instrument: ساز
mystery: راز
name: اسم
nap: چرت
necessity: ضرورت
necklace: گردنبند
neighbor: همسایه
neighborhood: محله
news: خبر
newspaper: روزنامه
night: شب
noise: صدا
noon: ظهر
north: شمال
nose: بینی
nostalgia: دلتنگی
note: یادداشت
novel: رمان
number: شماره
nurse: پرستار
object: شیء
obligation: تعهد
ocean: اقیانوس
offer-noun: پیشنهاد
office: دفتر
old-age: پیری
older-brother: برادر بزرگ‌تر {barādar-e bozorgtar}
olive: زیتون
onion: پیاز
opinion: نظر
optimist: خوش‌بین
option: گزینه
orchard: باغ میوه {bāgh-e mive}
orchestra: ارکستر
origin: منشأ
outcome: نتیجه
outset: ابتدا
outside: بیرون
owl: جغد
package: بسته
page: صفحه
pain: درد
painting: تابلو
pan: تابه
pancake: پنکیک
panorama: چشم‌انداز
parasite: انگل
parent: پدر و مادر
park: پارک
parrot: طوطی
part: بخش
participant: شرکت‌کننده
party: مهمانی
party-contract: طرف
passenger: مسافر
passport: گذرنامه
past-noun: گذشته
pasta: پاستا
path: راه
patience: حوصله
patient: بیمار
payment: پرداخت
peach: هلو
peanut: بادام‌زمینی
pear: گلابی
peasant: دهقان
pedestrian: عابر
pencil: مداد
peninsula: شبه‌جزیره
pension: مستمری
people: مردم
person: شخص
pessimist: بدبین
pharmacy: داروخانه
philanthropist: نیکوکار
phone: تلفن
photo: عکس
piano: پیانو
picnic: پیک‌نیک
pie: پای {pāy}
piece: تکه
pigeon: کبوتر
pill: قرص
pine-tree: کاج
pineapple: آناناس
pizza: پیتزا
place: جا
plan: برنامه
plane: هواپیما
planet: سیاره
plant: گیاه
plastic: پلاستیک
plate: بشقاب
platform: سکو
plumber: لوله‌کش
plumbing: لوله‌کشی
population: جمعیت
porch: ایوان
portrait: تصویر
possibility: امکان
postcard: کارت‌پستال
posterity: آیندگان
pot: قابلمه
potato: سیب‌زمینی
precision: دقت
preconception: پیش‌داوری
predecessor: سلف
presentation: ارائه
price: قیمت
printer: چاپگر
prize: جایزه
problem: مشکل
procedure: رویه
profession: حرفه
professional-noun: حرفه‌ای
professor: استاد
profit: سود
profitability: سودآوری
progress: پیشرفت
project: پروژه
proof: دلیل
proposal: پیشنهاد
proposition: پیشنهاد
publisher: ناشر
pumpkin: کدوتنبل
puppy: توله‌سگ
purpose: هدف
qualm: تردید
queen: ملکه
question: سؤال
radiator: رادیاتور
rain: باران
rainbow: رنگین‌کمان
raincoat: بارانی
reader: خواننده
reason: دلیل
reassurance: دلگرمی
receipt: رسید
recipe: دستور پخت {dastur-e pokht}
recluse: گوشه‌گیر
reconciliation: آشتی
refrigerator: یخچال
refund: بازپرداخت
region: منطقه
remark: حرف
remorse: پشیمانی
removal: حذف
rent-noun: اجاره
repair-noun: تعمیر
report: گزارش
reproach: سرزنش
requirement: خواسته
research: پژوهش
researcher: پژوهشگر
resemblance: شباهت
reservation: رزرو
resident: ساکن
resilience: تاب‌آوری
resource: منبع
restaurant: رستوران
restoration: مرمت
restroom: دستشویی
result: نتیجه
rice: برنج
rift: جدایی
right-entitlement: حق
ring: انگشتر
risk: خطر
river: رودخانه
road: جاده
rock: سنگ
room: اتاق
roommate: هم‌اتاقی
route: مسیر
routine: روال
rug: قالیچه
rule: قانون
rumor: شایعه
runner: دونده
sacrifice: فداکاری
safety: ایمنی
sailor: ملوان
salad: سالاد
salary: حقوق
sale: فروش
salt: نمک
sample: نمونه
sandal: صندل
sandwich: ساندویچ
sarcasm: طعنه
saturday: شنبه
sauce: سس
savings: پس‌انداز
scarf: شال‌گردن
schedule: برنامه
scholarship: بورسیه
school: مدرسه
science: علم
scientist: دانشمند
scooter: اسکوتر
screenplay: فیلم‌نامه
seat: صندلی
second-time: ثانیه
seed: بذر
seedling: نشا
seller: فروشنده
seminar: سمینار
sequel: دنباله
service-transport: تردد
setback: ناکامی
shame: شرم
share-stock: سهم
shelf: قفسه
shift: شیفت
ship: کشتی
shirt: پیراهن
shoe: کفش
shoelace: بند کفش {band-e kafsh}
shower: دوش
side: طرف
side-effect: عارضهٔ جانبی
silence: سکوت
silhouette: شبح
simplicity: سادگی
situation: وضعیت
sketch: طرح
sketchbook: دفتر طراحی {daftar-e tarrāhi}
sleep-noun: خواب
slice: برش
smell-noun: بو
smile-noun: لبخند
snail: حلزون
snowstorm: کولاک
soap: صابون
soccer: فوتبال
sofa: کاناپه
soil: خاک
solitude: تنهایی
solution: راه‌حل
son: پسر
song: آهنگ
sorrow: غم
soul: روح
soup: سوپ
south: جنوب
souvenir: سوغاتی
species: گونه
specimen: نمونه
speech: سخنرانی
spelling: املا
spice: ادویه
spider: عنکبوت
spontaneity: خودجوشی
spoon: قاشق
spoonful: قاشق
spring: بهار
stain: لکه
staircase: پلکان
stairs: پله‌ها
stamina: استقامت
star: ستاره
state: حالت
station: ایستگاه
steel: فولاد
stew: خورش
stomachache: دل‌درد
store: مغازه
storm: طوفان
story: داستان
stove: اجاق
stranger: غریبه
street: خیابان
strength: قدرت
stress: استرس
strong-point: نقطهٔ قوت
student: دانشجو
studio: آتلیه
study-noun: مطالعه
subordinate: زیردست
subsidy: یارانه
subtitle: زیرنویس
suburb: حومه
success: موفقیت
sugar: شکر
suit: کت‌وشلوار
suitcase: چمدان
summer: تابستان
summit: قله
sunday: یکشنبه
sunrise: طلوع
sunset: غروب
supplier: تأمین‌کننده
suspension: تعلیق
sweater: پلیور
synopsis: خلاصه
table: میز
tactic: شگرد
talent: استعداد
task: کار
taxi: تاکسی
tea: چای
teacher: معلم
tear: اشک
technical-drawing: نقشه
telescope: تلسکوپ
temptation: وسوسه
tenacity: پشتکار
tenant: مستأجر
tennis: تنیس
terms: شرایط
terrace: تراس
terrain: زمین
theater: تئاتر
theory: نظریه
thermometer: دماسنج
thesis: پایان‌نامه
thief: دزد
thing: چیز
thirst: تشنگی
ticket: بلیت
tide: جزر و مد {jazr o madd}
time: وقت
time-occasion: بار
times-period: دوران
timidity: کم‌رویی
tomato: گوجه‌فرنگی
tone: لحن
top: بالا
tourist: گردشگر
towel: حوله
town: شهر
traffic: ترافیک
traffic-light: چراغ راهنمایی {cherāgh-e rāhnamāyi}
train: قطار
tram: تراموا
traveler: مسافر
tree: درخت
trifle: موضوع جزئی {mowzu'-e joz'i}
trip: سفر
truck: کامیون
trust-noun: اعتماد
truth: حقیقت
tuesday: سه‌شنبه
tulip: لاله
tunnel: تونل
umbrella: چتر
university: دانشگاه
use-benefit: فایده
vaccine: واکسن
valley: دره
value: ارزش
van: ون
vase: گلدان
vegetable: سبزیجات
vegetation: پوشش گیاهی {pushesh-e giyāhi}
ventilation: تهویه
verge: آستانه
vicinity: حوالی
village: روستا
villager: روستایی
vinegar: سرکه
violet: بنفشه
violin: ویولن
virtuoso: استاد
visa: ویزا
visit-noun: دیدار
visitor: بازدیدکننده
voice: صدا
volcano: آتشفشان
volunteer: داوطلب
wage: دستمزد
wait-noun: انتظار
waiter: پیشخدمت
walk-noun: پیاده‌روی
wallet: کیف پول {kif-e pul}
warning: هشدار
washing-machine: ماشین لباسشویی {māshin-e lebāsshuyi}
watch-noun: ساعت
water: آب
waterfall: آبشار
waterfront: لب آب {lab-e āb}
wave: موج
way: شیوه
way-route: راه
website: وب‌سایت
wedding: عروسی
wedding-dress: لباس عروس {lebās-e arus}
weed: علف هرز {alaf-e harz}
week: هفته
whale: نهنگ
wheat: گندم
wife: همسر
wildflower: گل وحشی {gol-e vahshi}
wind: باد
window: پنجره
winner: برنده
winter: زمستان
woman: زن
wood: چوب
word: کلمه
work-noun: کار
worker: کارگر
workshop: کارگاه
world: دنیا
wound: زخم
wrist: مچ دست {moch-e dast}
writer: نویسنده
yacht: قایق تفریحی {ghāyegh-e tafrihi}
year: سال
yoga: یوگا
younger-sister: خواهر کوچک‌تر {khāhar-e kuchektar}
youth: جوانی
zoology: جانورشناسی
able: قادر
absurd: بی‌معنی
accustomed: عادت‌کرده
additional: اضافی
affordable: مقرون‌به‌صرفه
afraid: هراسان
aghast: مبهوت
allergic: حساس
alone: تنها
ancient: باستانی
annual: سالانه
antique: عتیقه
apprehensive: دلواپس
arduous: طاقت‌فرسا
asleep: خواب
astonished: حیرت‌زده
austere: بی‌پیرایه
averse: بی‌میل
bad: بد
beautiful: زیبا
big: بزرگ
black: مشکی
blue: آبی
brave: شجاع
bright: روشن
brown: قهوه‌ای
bureaucratic: اداری
busy: گرفتار
callous: بی‌رحمانه
candid: صادقانه
certain: مطمئن
cheap: ارزان
chilly: سرد
clean: تمیز
clear: واضح
close-adj: نزدیک
closed: بسته
coastal: ساحلی
cognitive: شناختی
cold: سرد
comfortable: راحت
conciliatory: آشتی‌جویانه
conscientious: متعهدانه
contemporary: معاصر
contractual: قراردادی
convenient: مناسب
convinced: قانع
correct: درست
counterproductive: دارای نتیجهٔ عکس
cozy: دنج
credible: معتبر
crowded: شلوغ
curious: کنجکاو
cynical: بدبین
daily: روزانه
dangerous: خطرناک
daunting: دشوار
dear: عزیز
delicious: خوشمزه
delighted: خوشحال
demanding: پرتوقع
dense: غلیظ
derelict: متروک
detailed: مفصل
detrimental: زیان‌بار
different: مختلف
difficult: سخت
disparaging: تحقیرآمیز
distant: دوردست
dry: خشک
durable: بادوام
easy: آسان
eccentric: عجیب‌وغریب
elaborate: مفصل
elated: ذوق‌زده
elderly: سالخورده
elegant: شیک
embarrassed: خجالت‌زده
eminent: برجسته
empty: خالی
energetic: پرانرژی
enormous: غول‌پیکر
entitled: محق
ephemeral: زودگذر
ethical: اخلاقی
exhausted: خسته‌وکوفته
exhausting: خسته‌کننده
expensive: گران
experienced: باتجربه
extra: اضافه
fake: تقلبی
familiar: آشنا
famous: معروف
fascinating: شگفت‌انگیز
faulty: معیوب
favorite: محبوب
ferocious: وحشی
financial: مالی
fine-acceptable: خوب
first: اول
fixed: ثابت
flexible: منعطف
forgetful: فراموشکار
forlorn: درمانده
formal: رسمی
former-first: اولی
formidable: عظیم
free-of-charge: رایگان
fresh: تازه
fried: سرخ‌کرده
full: پر
furious: خشمگین
future-adj: آینده
generous: سخاوتمندانه
gentle: ملایم
genuine: راستین
glad: خوشحال
gloomy: دلگرفته
good: خوب
great-degree: بزرگ
green: سبز
haphazard: بی‌حساب‌وکتاب
happy: خوشحال
harmless: بی‌ضرر
haughty: متکبر
heavy: سنگین
heavy-intense: شدید
helpful: راهگشا
heroic: قهرمان
high: بالا
horrible: افتضاح
hostile: خصمانه
hot: داغ
huge: عظیم
human: انسانی
hungry: گرسنه
icy: یخ
immense: بی‌کران
impeccable: بی‌نقص
imperceptible: نامحسوس
impossible: غیرممکن
independent: مستقل
indignant: برآشفته
inexcusable: نابخشودنی
infallible: خطاناپذیر
ingenious: مبتکرانه
inscrutable: مرموز
insensitive: برخورنده
insightful: هوشمندانه
ironic: طنزآمیز
isolated: منزوی
knowledgeable: دانا
large: بزرگ
last: آخرین
last-previous: گذشته
lasting: ماندگار
late: دیر
latter: دومی
lazy: تنبل
likely: محتمل
limitless: بی‌پایان
local: محلی
lonely: تنها
long: طولانی
lost: سرگردان
loud: بلند
low: پایین
ludicrous: مضحک
lyrical: شاعرانه
magnanimous: بزرگوار
magnificent: فوق‌العاده
main: اصلی
married: متأهل
meager: اندک
medieval: قرون‌وسطایی
melancholy: غم‌انگیز
meteorological: هواشناسی
methodical: روشمند
meticulous: دقیق
mild: خفیف
mistaken: در اشتباه
modern: مدرن
modest-small: ناچیز
monotonous: یکنواخت
monthly: ماهانه
naive: ساده‌لوح
narrow: باریک
near-adj: نزدیک
necessary: لازم
negligible: ناچیز
new: جدید
next: بعد
nice: قشنگ
noisy: پرسروصدا
numb: بی‌حس
obliged: موظف
offended: دلخور
old: قدیمی
only-adj: تنها
optimistic: خوش‌بین
opulent: شاهانه
orange-color: نارنجی
ornate: پرنقش‌ونگار
outmoded: منسوخ
painstaking: پرزحمت
paramount: حیاتی
perceptive: تیزبین
perfect: عالی
phenomenal: خارق‌العاده
plain: ساده
plausible: باورپذیر
pleasant: دلپذیر
poisonous: سمی
popular: پرطرفدار
possible: ممکن
precious: ارزشمند
prestigious: معتبر
profound: عمیق
prohibitive: سرسام‌آور
prone: مستعد
proud: سربلند
public: عمومی
punctual: وقت‌شناس
quiet: آرام
rare: کمیاب
raw: خام
ready: آماده
realistic: واقع‌بینانه
reasonable: معقول
red: قرمز
refreshing: نشاط‌بخش
regular: منظم
reliable: قابل‌اعتماد
relieved: آسوده
remarkable: چشمگیر
resounding: پرشور
retired: بازنشسته
rickety: زهواردررفته
right-person: برحق
rural: روستایی
safe: امن
salty: شور
same: همان
sarcastic: طعنه‌زن
satisfied: راضی
scared: ترسیده
second: دوم
sedentary: کم‌تحرک
sensible: عاقل
sentimental: احساسی
serious: جدی
sharp: تیز
short: کوتاه
sick: مریض
small: کوچک
smooth: یکدست
soft: نرم
solar: خورشیدی
sole: تنها
solitary: تنها
spacious: جادار
spare: یدکی
special: مخصوص
spicy: تند
spontaneous: فی‌البداهه
steep: پرشیب
still-motionless: بی‌حرکت
strange: عجیب
stray: ولگرد
stressful: پراسترس
strict: سخت‌گیر
stringent: سخت‌گیرانه
structural: سازه‌ای
stuffy: دم‌کرده
suburban: حومه‌ای
superficial: سطحی
superfluous: زائد
surprised: متعجب
tacit: ناگفته
tactful: باملاحظه
talented: بااستعداد
tall: قدبلند
technical: فنی
tedious: کسل‌کننده
third: سوم
thoughtful: باملاحظه
timid: خجالتی
tiny: کوچولو
tired: خسته
touched: تحت تأثیر {taht-e ta'sir}
tranquil: آرام
treacherous: پرخطر
true: درست
unable: ناتوان
unaware: بی‌خبر
uncanny: حیرت‌آور
unemployed: بیکار
unequivocal: قطعی
unexpected: غیرمنتظره
unlikely: بعید
unnerving: دلهره‌آور
unusual: غیرعادی
upset: ناراحت
urban: شهری
urgent: فوری
useful: مفید
useless: بی‌فایده
warm: گرم
wary: محتاط
wealthy: ثروتمند
well-paid: پردرآمد
white: سفید
whole: کل {koll-e}
wild: وحشی
wise: خردمندانه
wooden: چوبی
worth: دارای ارزش
young: جوان
abroad: خارج از کشور
admittedly: البته
again: دوباره
ahead: جلو
all-the-more: دوچندان
almost: تقریباً
already: قبلاً
always: همیشه
anyway: به‌هرحال
at-first: در ابتدا
at-least: دست‌کم
at-that-time: آن زمان
away: دور
back: به عقب
barely: به‌زحمت
beforehand: از قبل
bravely: شجاعانه
by-mistake: اشتباهی
calmly: با آرامش
carefully: با دقت
clearly: واضح
completely: کاملاً
confidently: با اطمینان
constantly: مدام
correctly: درست
desperately: به‌شدت
differently: متفاوت
diligently: با جدیت
earlier: پیش‌تر
early: زود
easily: به‌راحتی
enormously: به‌شدت
entirely: کاملاً
eventually: سرانجام
ever: تابه‌حال
everywhere: همه‌جا
exactly: دقیقاً
far: دور
fiercely: سرسختانه
finally: بالاخره
first-adv: اول
first-time: اولین بار
fluently: روان
for-free: مجانی
formerly: زمانی
frankly: راستش
generally: عموماً
generously: سخاوتمندانه
gently: به‌آرامی
gladly: با کمال میل {bā kamāl-e meyl}
happily: با خیال راحت {bā khiyāl-e rāhat}
hard-adv: سخت
hardly: به‌زحمت
hardly-ironic: چندان
heavily: به‌شدت
here: اینجا
high-adv: بالا
hysterically: دیوانه‌وار
immediately: فوراً
in-detail: موبه‌مو
in-person: حضوری
incidentally: اتفاقاً
indefinitely: تا اطلاع ثانوی {tā ettelā'-e sānavi}
inside-adv: داخل
instinctively: بی‌اختیار
irrevocably: برای همیشه
just: همین الان
last-night: دیشب
late-adv: دیر
later: بعد
legally: قانوناً
long-ago: مدت‌ها پیش
long-time: مدت زیادی {moddat-e ziyādi}
loudly: بلند
necessarily: لزوماً
nervously: با اضطراب
never: هیچ‌وقت
nevertheless: بااین‌حال
normally: معمولاً
notoriously: به گواه همگان {be govāh-e hamegān}
now: حالا
of-course: البته
often: اغلب
on-reflection: خوب که فکر می‌کنم
on-time: به‌موقع
once: یک بار
once-formerly: زمانی
one-day: یک روز
online: آنلاین
outdoors: در فضای باز
outside-adv: بیرون
overnight: یک‌شبه
patiently: صبورانه
perhaps: شاید
precisely: دقیقاً
probably: احتمالاً
proudly: با افتخار
quickly: سریع
quietly: آرام
quite-possibly: چه‌بسا
rarely: به‌ندرت
rather: نسبتاً
really: واقعاً
reluctantly: با اکراه
respectively: به‌ترتیب
right-direction: راست
secretly: پنهانی
seldom: به‌ندرت
significantly: به‌طور چشمگیری
silently: بی‌صدا
simply: صرفاً
slightly: کمی
slowly: آهسته
smugly: مغرورانه
sometimes: گاهی
somewhat: تا حدی
soon: زود
still: هنوز
substantially: تا حد زیادی {tā hadd-e ziyādi}
suddenly: ناگهان
sufficiently: به اندازهٔ کافی
surreptitiously: دزدکی
terribly: بدجوری
there: آنجا
today: امروز
together: با هم
tomorrow: فردا
tonight: امشب
twice: دو بار
unfortunately: متأسفانه
unusually: بیش‌ازحد
upstairs: طبقهٔ بالا
usually: معمولاً
warmly: به‌گرمی
well: خوب
wholly: کاملاً
wistfully: با حسرت
yesterday: دیروز
yet: هنوز
