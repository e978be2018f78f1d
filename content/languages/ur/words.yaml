mia: میا
ms-novak: نوواک صاحبہ
nina: نینا
sara: سارہ
leo: لیو
mr-silva: سلوا صاحب
omar: عمر
tom: ٹام
cairo: قاہرہ
canada: کینیڈا
india: بھارت
paris: پیرس
tokyo: ٹوکیو
a-few: چند
a-little: تھوڑا
about: کے بارے میں
about-to: والا
across: کے پار
after: کے بعد
against: کے خلاف
ago: پہلے
all: سارا
along: کے ساتھ ساتھ
also: بھی
although: اگرچہ
among: کے بیچ
and: اور
any: کوئی بھی
anyone: کوئی
anything: کچھ بھی
anything-but: ہرگز نہیں
around: کے گرد
as: کے طور پر
as-if: جیسے
as-long-as: بشرطیکہ
as-soon-as: جیسے ہی
at: پر
because: کیونکہ
because-of: کی وجہ سے
before: سے پہلے
behind: کے پیچھے
between: کے درمیان
both: دونوں
but: لیکن
but-rather: بلکہ
by: سے
congratulations: مبارک ہو
despite: کے باوجود
down: نیچے
during: کے دوران
each-other: ایک دوسرے
eight: آٹھ
either: یا تو
enough: کافی
even: تک
even-if: چاہے
every: ہر
everyone: سب
everything: سب کچھ
excuse-me: سنیے
far-from: تو درکنار
few: کم
five: پانچ
for: کے لیے
for-duration: تک
forty: چالیس
four: چار
from: سے
he: وہ
her: اس کا
his: اس کا
how: کیسے
how-long: کتنا عرصہ
how-many: کتنے
how-much: کتنا
however: البتہ
i: میں {maiṅ}
if: اگر
in: میں
in-accordance-with: کے مطابق
in-case: مبادا
in-front: سامنے
in-terms-of: کے لحاظ سے
in-view-of: کے پیش نظر
instead-of: کے بجائے
into: میں
it: وہ
its: اس کا
judging-by: کو دیکھتے ہوئے
just-as: جس طرح
least: سب سے کم
less: کم
let-alone: تو دور کی بات
like-similar: کی طرح
little-amount: کم
many: بہت سے
million: دس لاکھ
more: زیادہ
most: سب سے زیادہ
much: بہت
my: میرا
near: کے قریب
neither: نہ
next-to: کے پاس
nine: نو
no: نہیں
no-matter: چاہے
no-sooner: جونہی
nobody: کوئی نہیں
none: کوئی نہیں
nor: نہ
not: نہیں
nothing: کچھ نہیں
oclock: بجے
of: کا
on: پر
on-condition-that: اس شرط پر
one: ایک
one-general: آدمی
only: صرف
or: یا
other: دوسرا
otherwise: ورنہ
our: ہمارا
out: باہر
outside-of: کے باہر
over: کے اوپر
owing-to: کے باعث
own: اپنا
please: براہ کرم
plenty: بہت سارا
provided-that: بشرطیکہ
self: خود
several: کئی
she: وہ
since: سے
six: چھ
so: اس لیے
so-degree: اتنا
so-that: تاکہ
some: کچھ
someone: کوئی
something: کچھ
sorry: معاف کیجیے
such: ایسا
ten: دس
than: سے
thank-you: شکریہ
that: وہ
that-clause: کہ
their: ان کا
then: پھر
they: وہ
thirty: تیس
this: یہ
three: تین
through: میں سے
throughout: کے دوران
thus: اسی طرح
to: کو
too: حد سے زیادہ
toward: کی طرف
twelve: بارہ
twenty: بیس
two: دو
under: کے نیچے
unless: جب تک نہ
until: جب تک
up: اوپر
very: بہت
we: ہم
what: کیا
whatever: جو بھی
when: کب
when-link: جب
where: کہاں
where-from: کہاں سے
where-link: جہاں
where-to: کدھر
whereas: جبکہ
wherever: جہاں بھی
whether: آیا
which: کون سا
whichever: جو بھی
while: جب
who: کون
whoever: جو کوئی
whose: کس کا
whose-link: جس کا
why: کیوں
with: کے ساتھ
with-all-due-respect: بصد احترام
with-regard-to: کے سلسلے میں
within: کے اندر
without: کے بغیر
yes: ہاں
you: تم
you-plural: تم لوگ
your: تمہارا
abhor: سخت نفرت کرنا
accept: قبول کرنا
accrue: جمع ہوتے جانا
act: عمل کرنا
add: ڈالنا
adhere: پابندی کرنا
admire: سراہنا
admit: تسلیم کرنا
adore: بے حد چاہنا
affect: متاثر کرنا
afford: استطاعت رکھنا
agree-consent: راضی ہونا
alleviate: کم کرنا
allot: مختص کرنا
analyze: تجزیہ کرنا
announce: اعلان کرنا
answer: جواب دینا
apologize: معافی مانگنا
appear: نمودار ہونا
appreciate: قدر کرنا
argue: جھگڑنا
arise: پیدا ہونا
arrest: گرفتار کرنا
arrive: پہنچنا
ask: پوچھنا
ask-for: مانگنا
ask-request: درخواست کرنا
attack: حملہ کرنا
attend: شرکت کرنا
attract: متوجہ کرنا
automate: خودکار بنانا
avoid: بچنا
babysit: بچہ سنبھالنا
bake: بیک کرنا
bark: بھونکنا
be: ہونا
become: بننا
beg: التجا کرنا
begin: شروع کرنا
believe: یقین کرنا
belong: ملکیت ہونا
bequeath: وصیت میں دینا
blame: الزام دینا
blow: ہوا چلنا
boil: ابالنا
book-verb: بک کرنا
borrow: ادھار لینا
break-down: خراب ہونا
break-intransitive: ٹوٹنا
bring: لانا
brood: کڑھنا
build: تعمیر کرنا
burn: جلانا
burn-intransitive: جلنا
buy: خریدنا
call: فون کرنا
call-name: کہنا
calm-verb: پرسکون کرنا
can: سکنا
cancel: منسوخ کرنا
carry: اٹھانا
catch: پکڑنا
catch-fire: آگ پکڑنا
catch-transport: پکڑنا
cause: سبب بننا
celebrate: منانا
change: بدلنا
change-intransitive: بدلنا
change-mind: ارادہ بدلنا
charge-battery: چارج کرنا
cheat-swindle: ٹھگنا
check: چیک کرنا
chew: چبانا
choose: چننا
chop: کاٹنا
clap: تالیاں بجانا
clean-verb: صاف کرنا
clear-disperse: چھٹنا
climb: چڑھنا
close: بند کرنا
clutch: تھامنا
collaborate: مل کر کام کرنا
collect: جمع کرنا
collide: ٹکرانا
come: آنا
commute: آنا جانا
compare: موازنہ کرنا
complain: شکایت کرنا
complicate: پیچیدہ بنانا
comply: پابندی کرنا
concede: ماننا
concentrate: توجہ دینا
conclude: نتیجہ نکالنا
condone: چشم پوشی کرنا
confess: اعتراف کرنا
confide: دل کی بات کہنا
confirm: تصدیق کرنا
confuse-mix-up: گڈمڈ کرنا
consider: غور کرنا
consider-regard: سمجھنا
consult: مشورہ کرنا
contain: مشتمل ہونا
continue: جاری رکھنا
cook: پکانا
cooperate: تعاون کرنا
cost: قیمت ہونا
cough: کھانسنا
crawl: رینگنا
create: بنانا
creep: دبے پاؤں چلنا
criticize: تنقید کرنا
cross: پار کرنا
cry: رونا
cut: کاٹنا
damage-verb: نقصان پہنچانا
dance: ناچنا
daydream: خیالوں میں کھونا
deceive: دھوکا دینا
decide: فیصلہ کرنا
decline: معذرت کرنا
decorate: سجانا
deliver: پہنچانا
demand: مطالبہ کرنا
demolish: گرانا
depend: منحصر ہونا
deprive: محروم کرنا
descend: اترنا
describe: بیان کرنا
design-verb: ڈیزائن کرنا
destroy: تباہ کرنا
die: مرنا
diminish: گھٹنا
dine: کھانا کھانا
disappear: غائب ہونا
discover: دریافت کرنا
discuss: بات چیت کرنا
disperse: تتر بتر ہونا
do: کرنا
donate: عطیہ کرنا
draw: تصویر بنانا
drink: پینا
drive: گاڑی چلانا
drown: ڈوبنا
dye: رنگنا
eat: کھانا
ebb: اترنا
echo-verb: گونجنا
edit: تدوین کرنا
emulate: تقلید کرنا
end-verb: ختم ہونا
enter: داخل ہونا
estimate: اندازہ لگانا
evoke: جگانا
exaggerate: مبالغہ کرنا
examine: جائزہ لینا
excuse-verb: جواز بننا
exist: ہونا
exit: نکلنا
expect: توقع کرنا
expire: میعاد ختم ہونا
explain: سمجھانا
express: اظہار کرنا
fabricate: گھڑنا
fail: ناکام ہونا
fail-to: قاصر رہنا
fall: گرنا
fall-asleep: سو جانا
fear-verb: ڈرنا
feed: کھانا کھلانا
feel: محسوس کرنا
feign: بہانہ کرنا
fight: لڑنا
finance-verb: سرمایہ فراہم کرنا
find: پانا
finish: مکمل کرنا
finish-rank: نمبر پر آنا
fish-verb: مچھلی پکڑنا
fit: پورا آنا
fix: ٹھیک کرنا
flatter: خوشامد کرنا
flicker: ٹمٹمانا
flourish: پنپنا
fluctuate: گھٹنا بڑھنا
fly: اڑنا
follow: پیچھے چلنا
follow-advice: عمل کرنا
follow-logically: لازم آنا
forfeit: محروم ہونا
forget: بھولنا
forgive: معاف کرنا
formulate: بیان کرنا
frown: تیوری چڑھانا
fry: تلنا
fulfill: پورا کرنا
gasp: دم بخود ہونا
gather: جمع ہونا
gaze: تکنا
get: حاصل کرنا
giggle: کھلکھلانا
give: دینا
gnaw: کترنا
go: جانا
go-out: باہر جانا
go-shopping: خریداری کرنے جانا
grab: پکڑنا
grow: بڑھنا
grow-up: پلنا بڑھنا
grumble: بڑبڑانا
haggle: بھاؤ تاؤ کرنا
hand-out: بانٹنا
hand-verb: تھمانا
hang: لٹکنا
happen: ہونا
harm-verb: نقصان پہنچانا
hate: نفرت کرنا
have: پاس ہونا
hear: سننا
help: مدد کرنا
herald: پیش خیمہ ہونا
hesitate: ہچکچانا
hinder: رکاوٹ ڈالنا
hire: ملازم رکھنا
hit: مارنا
hold: پکڑنا
hold-event: منعقد کرنا
honk: ہارن بجانا
huddle: سمٹنا
hug: گلے لگانا
hunt: شکار کرنا
hurt-injure: زخمی کرنا
identify: نشاندہی کرنا
ignore: نظر انداز کرنا
include: شامل کرنا
influence-verb: اثر ڈالنا
inherit: ورثے میں پانا
insist: اصرار کرنا
inspire: تحریک دینا
interrupt: ٹوکنا
interview-verb: انٹرویو لینا
invite: دعوت دینا
iron-verb: استری کرنا
itch: خارش ہونا
keep: رکھنا
keep-store: رکھنا
kiss: چومنا
knit: بننا {bunnā}
know: جاننا
know-person: جاننا
lack: کمی ہونا
lament: ماتم کرنا
land-verb: اترنا
last-verb: جاری رہنا
laugh: ہنسنا
lead-to: باعث بننا
learn: سیکھنا
leave: نکلنا
leave-behind: چھوڑنا
leave-in-state: کر دینا
lend: ادھار دینا
let: کرنے دینا
lie: پڑا ہونا
like: پسند ہونا
listen: سننا
live: رہنا
lock: تالا لگانا
look: دیکھنا
look-for: ڈھونڈنا
look-seem: لگنا
lose: کھونا
lose-game: ہارنا
love: محبت کرنا
maintain: دیکھ بھال کرنا
make: بنانا
manage: کر پانا
march-verb: مارچ کرنا
may: ممکن ہونا
may-allowed: سکنا
mean: مطلب ہونا
measure: ناپنا
mediate: ثالثی کرنا
meet: ملنا
meet-satisfy: پورا اترنا
melt: پگھلنا
mention: ذکر کرنا
misplace: ادھر ادھر رکھ دینا
miss: چھوٹنا
miss-event: شریک نہ ہو پانا
misunderstand: غلط سمجھنا
move: ہلنا
multiply: بڑھنا
must: لازم ہونا
must-deduction: ضرور ہونا
need: ضرورت ہونا
neglect: غفلت برتنا
nod: سر ہلانا
notice: نظر پڑنا
obey: تعمیل کرنا
offend: ناراض کرنا
offer: پیشکش کرنا
open: کھولنا
order: منگوانا
outweigh: بھاری ہونا
overestimate: بڑھا چڑھا کر دیکھنا
oversee: نگرانی کرنا
own-verb: مالک ہونا
pack: پیک کرنا
paint: رنگ کرنا
pass: گزرنا
pass-exam: پاس کرنا
pay: ادا کرنا
peel: چھیلنا
perch: بیٹھنا
pin-verb: پن سے لگانا
plan-verb: ارادہ رکھنا
play: کھیلنا
play-music: بجانا
plummet: دھڑام سے گرنا
plunge: کودنا
portray: عکاسی کرنا
postpone: ملتوی کرنا
pounce: جھپٹنا
pound-beat: دھڑکنا
practice-verb: مشق کرنا
praise: تعریف کرنا
prefer: ترجیح دینا
prepare: تیار کرنا
press: دبانا
print: چھاپنا
prolong: مدت بڑھانا
promise: وعدہ کرنا
pronounce: ادا کرنا
protect: حفاظت کرنا
prove: ثابت کرنا
provoke: جنم دینا
publish: شائع کرنا
pull: کھینچنا
push: دھکیلنا
put: رکھنا
rain-verb: بارش ہونا
raise: اٹھانا
raise-question: اٹھانا
reach: پہنچنا
read: پڑھنا
realize: احساس ہونا
reassure: تسلی دینا
rebuild: دوبارہ تعمیر کرنا
rebuke: ڈانٹنا
receive: وصول کرنا
recognize: پہچاننا
recommend: مشورہ دینا
reduce: کم کرنا
refund-verb: واپس کرنا
refuse: انکار کرنا
register: اندراج کرانا
regret: افسوس ہونا
reject: مسترد کرنا
relax: سکون پانا
rely: انحصار کرنا
remain: رہنا
remember: یاد ہونا
reminisce: یادیں تازہ کرنا
remove: ہٹانا
renew: تجدید کرانا
renovate: نیا کروانا
rent-verb: کرائے پر لینا
repair: مرمت کرنا
repay: واپس کرنا
reply: جواب دینا
report-verb: خبر دینا
require: تقاضا کرنا
rescue: بچانا
resent: برا ماننا
resign: استعفیٰ دینا
respect-verb: عزت کرنا
respond: جواب دینا
return: لوٹنا
revise: نظر ثانی کرنا
ring-verb: بجنا
rise: بڑھنا
rub: ملنا {malnā}
ruin: خراب کرنا
rumble: گڑگڑانا
run: دوڑنا
run-away: بھاگنا
rush-in: دوڑتے ہوئے اندر آنا
rustle: سرسرانا
sacrifice-verb: قربانی دینا
sail: کشتی میں جانا
save: بچانا
save-economize: بچانا
save-money: جمع کرنا
say: کہنا
scrutinize: باریکی سے جانچنا
search: تلاش کرنا
search-through: تلاشی لینا
see: دیکھنا
seem: لگنا
sell: بیچنا
send: بھیجنا
serve: پیش کرنا
set-clock: گھڑی ملانا
share: بانٹنا
shave: شیو کرنا
shimmer: جھلملانا
should: چاہیے
shout: چیخنا
show: دکھانا
shrink: سکڑنا
sigh: آہ بھرنا
sign: دستخط کرنا
sing: گانا
singe: جھلسانا
sink-verb: ڈوبنا
sit: بیٹھنا
sit-down: بیٹھ جانا
skew: مسخ کرنا
sleep: سونا
smell: بو آنا
smile: مسکرانا
snore: خراٹے لینا
solve: حل کرنا
sound-verb: لگنا
speak: بولنا
speculate: قیاس آرائی کرنا
spend: خرچ کرنا
spend-time: گزارنا
sprout: پھوٹنا
squander: لٹانا
stand: کھڑا ہونا
stand-up: کھڑا ہو جانا
stare: گھورنا
start: شروع کرنا
stay: رہنا
steal: چرانا
step-verb: پاؤں رکھنا
stipulate: طے کرنا
stir: ہلانا
stop: رکنا
stop-doing: چھوڑنا
study: پڑھنا
submit: جمع کرانا
subsidize: مالی مدد کرنا
substantiate: تائید کرنا
succeed: کامیاب ہونا
succumb: ہتھیار ڈالنا
suffer: مبتلا ہونا
suffice: کافی ہونا
suggest: تجویز کرنا
support: سہارا دینا
survive: زندہ رہنا
suspect: شک ہونا
swap: بدلنا
sweep: جھاڑو دینا
swim: تیرنا
take: لینا
take-medicine: لینا
take-out: نکالنا
take-part: حصہ لینا
take-somewhere: لے جانا
take-time: لگنا
take-transport: سفر کرنا
talk: بات کرنا
taste-verb: چکھنا
teach: سکھانا
teem: بھرا ہونا
tell: بتانا
tell-instruct: کہنا
tend: مائل ہونا
test-verb: پرکھنا
thank: شکریہ ادا کرنا
think: سوچنا
throw: پھینکنا
tidy-verb: سمیٹنا
tie: باندھنا
touch: چھونا
translate: ترجمہ کرنا
travel: سفر کرنا
treat-medically: علاج کرنا
trust: بھروسا کرنا
try: کوشش کرنا
try-on: پہن کر دیکھنا
turn: مڑنا
turn-back: واپس مڑنا
turn-off: بند کرنا
turn-out: پتا چلنا
underestimate: کم اندازہ لگانا
understand: سمجھنا
unpack: خالی کرنا
unplug: پلگ نکالنا
unravel: سلجھانا
update: اپ ڈیٹ کرنا
use: استعمال کرنا
value-verb: قدر کرنا
vanish: غائب ہونا
vindicate: درست ثابت کرنا
visit: دیکھنے جانا
wait: انتظار کرنا
wake-up: جاگنا
walk: پیدل چلنا
want: چاہنا
warn: خبردار کرنا
wash: دھونا
waste: ضائع کرنا
watch: دیکھنا
weaken: کمزور کرنا
wear: پہننا
whisper: سرگوشی کرنا
win: جیتنا
wish: تمنا کرنا
withdraw: دستبردار ہونا
wonder: سوچنا
work: کام کرنا
work-function: کام کرنا
worry: فکر کرنا
worry-someone: پریشان کرنا
write: لکھنا
yawn: جمائی لینا
ability: صلاحیت
accident: حادثہ
accountant: اکاؤنٹنٹ
accuracy: درستی
address: پتا
admirer: چاہنے والا
advantage: فائدہ
advertising: تشہیر
advice: مشورہ
afternoon: سہ پہر
agility: پھرتی
agreement: معاہدہ
airline: ایئر لائن
airport: ہوائی اڈا
alarm-clock: الارم گھڑی
amateur: اناڑی
amazement: حیرت
amount: مقدار
animal: جانور
ankle: ٹخنہ
annex: ملحقہ عمارت
anniversary: سالگرہ
anonymity: گمنامی
answer-noun: جواب
anthology: ادبی مجموعہ
anthropology: بشریات
apartment: فلیٹ
apology: معافی
applause: تالیاں
apple: سیب
appliance: برقی آلہ
applicant: درخواست گزار
application: درخواست
appointment: ملاقات کا وقت
apprentice: شاگرد
apprenticeship: شاگردی
april: اپریل
aptitude: قدرتی صلاحیت
architect: آرکیٹیکٹ
architecture: طرز تعمیر
area: علاقہ
argument-quarrel: بحث
armchair: آرام کرسی
army: فوج
article: مضمون
artifact: قدیم شے
artist: مصور
assistant: معاون
attention: توجہ
audience: حاضرین
authenticity: اصلیت
author: مصنف
back-body: کمر
backpack: بستہ
backup: بیک اپ
bag: بیگ
baker: بیکری والا
bakery: بیکری
balcony: بالکونی
bank: بینک
banker: بینکار
basement: تہ خانہ
basket: ٹوکری
bathroom: غسل خانہ
beach: ساحل
beard: داڑھی
bed: پلنگ
bedroom: سونے کا کمرہ
bee: شہد کی مکھی
beginner: مبتدی
beginning: شروع
behavior: رویہ
bell: گھنٹا
belongings: سامان
bench: بینچ
beneficiary: وارث
bestseller: بیسٹ سیلر
bicycle: سائیکل
bill: بل
biodiversity: حیاتیاتی تنوع
biology: حیاتیات
birthday: سالگرہ
blanket: کمبل
blister: چھالا
boat: کشتی
body: جسم
bone: ہڈی
book: کتاب
booking: بکنگ
border: سرحد
boss: باس
bottle: بوتل
bottom: تہ
bouquet: گلدستہ
bowl: پیالہ
box: ڈبا
bracelet: کنگن
branch: شاخ
bread: روٹی
breakfast: ناشتہ
brevity: اختصار
bribe: رشوت
bridge: پل
brochure: کتابچہ
budget: بجٹ
building: عمارت
burglar: چور
bus: بس
butter: مکھن
button: بٹن
buyer: خریدار
cabbage: بند گوبھی
cable: تار
cafe: کیفے
cake: کیک
calamity: آفت
calculation: حساب
campaign: مہم
candidate: امیدوار
candle: موم بتی
canoe: ڈونگی
car: گاڑی
carpenter: بڑھئی
carrot: گاجر
case: صورت
castle: قلعہ
cat: بلی
cave: غار
ceiling: چھت
celebrity: مشہور شخصیت
cellar: تہ خانہ
cello: چیلو
century: صدی
chair: کرسی
change-noun: تبدیلی
chapter: باب
character-story: کردار
cheese: پنیر
cherry: چیری
chess: شطرنج
child: بچہ
chimney: چمنی
chocolate: چاکلیٹ
circle: دائرہ
claim-noun: دعویٰ
classroom: کلاس روم
client: کلائنٹ
climate: آب و ہوا
clinic: کلینک
clock: گھڑی
closet: الماری
closing-time: بند ہونے کا وقت
coal: کوئلہ
coast: ساحل
coat: کوٹ
coffee: کافی
cold-noun: سردی
collaboration: اشتراک
collapse-noun: تباہی
colleague: ساتھی
collection: ذخیرہ
color: رنگ
commodity: مال تجارت
communication: رابطہ
community: معاشرہ
companionship: رفاقت
company: کمپنی
compensation: معاوضہ
competition: مقابلہ
complaint: شکایت
concern: فکر
concert: کنسرٹ
conductor: کنڈکٹر
conference: کانفرنس
conference-room: کانفرنس روم
confidence: اعتماد
conjecture: قیاس آرائی
consternation: گھبراہٹ
constraint: مجبوری
consultation: مشاورت
contest: مقابلہ
contract: معاہدہ
contractor: ٹھیکیدار
cook-noun: باورچی
cookie: بسکٹ
cooking: کھانا پکانا
copy: نقل
copy-imitation: نقل
corner: نکڑ
corporation: کارپوریشن
correlation: باہمی تعلق
cost-noun: لاگت
cottage: کاٹیج
counsel: مشورہ
country: ملک
countryside: دیہات
course-direction: رخ
criterion: معیار
critic: نقاد
criticism: تنقید
crowd: ہجوم
crumb: ریزہ
cup: پیالی
curator: مہتمم
current-water: بہاؤ
curtain: پردہ
customer: گاہک
cyclist: سائیکل سوار
damage: نقصان
data: ڈیٹا
date: تاریخ
daughter: بیٹی
dawn: سویرا
day: دن
daytime: دن
debt: قرض
decade: دہائی
deceit: فریب
decision: فیصلہ
degree: حد
delay: تاخیر
delivery: ڈیلیوری
demolition: انہدام
dentist: دانتوں کا ڈاکٹر
deposit: بیعانہ
derision: تمسخر
desert: صحرا
design: ڈیزائن
desire: خواہش
desk: میز
dessert: میٹھا
diagram: خاکہ
difference: فرق
dinner: رات کا کھانا
diploma: سند
director: ڈائریکٹر
discount: رعایت
discovery: دریافت
dishes: برتن
dismay: پریشانی
dispute: تنازع
doctor: ڈاکٹر
document: دستاویز
dog: کتا
doll: گڑیا
door: دروازہ
doubt-noun: شک
draft: مسودہ
drawback: نقصان
drawing: ڈرائنگ
dress: لباس
driver: ڈرائیور
drought: خشک سالی
drudgery: مشقت
duty: فرض
eagle: عقاب
ear: کان
economy: معیشت
editor: ایڈیٹر
egg: انڈا
electricity: بجلی
elephant: ہاتھی
elevator: لفٹ
embassy: سفارت خانہ
employee: ملازم
employer: آجر
end: آخر
ending: آخری حصہ
energy: توانائی
engine: انجن
engineer: انجینئر
english: انگریزی
entrance: داخلی دروازہ
envelope: لفافہ
environment: ماحول
equipment: ساز و سامان
evening: شام
evidence: ثبوت
exam: امتحان
exhibition: نمائش
experience: تجربہ
experiment: تجربہ
expert: ماہر
explanation: وضاحت
explosion: دھماکا
extent: حد
extinction: معدومیت
eye: آنکھ
fabric: کپڑا
face: چہرہ
fact: حقیقت
factory: کارخانہ
fame: شہرت
family: خاندان
farm: فارم
father: والد
fatigue: تھکن
fear: ڈر
fence: جنگلا
ferry: فیری
festival: میلہ
fever: بخار
field: کھیت
figure-number: عدد
figure-person: ہیولا
final-match: فائنل
finger: انگلی
fire-blaze: آگ
firefighter: فائر بریگیڈ والا
fireplace: آتش دان
fish: مچھلی
flattery: خوشامد
flavor: ذائقہ
flaw: خامی
flight: پرواز
flood: سیلاب
flower: پھول
flute: بانسری
fog: دھند
food: کھانا
food-additive: اضافی غذائی جزو
foot: پاؤں
forecast: پیش گوئی
fossil: فوسل
fountain: فوارہ
friday: جمعہ
fridge: فریج
friend: دوست
friendship: دوستی
fruit: پھل
frustration: جھنجھلاہٹ
frying-pan: فرائی پین
furniture: فرنیچر
future: مستقبل
gale: آندھی
gallery: گیلری
garage: گیراج
garden: باغ
gardener: باغبان
garlic: لہسن
gate: پھاٹک
gem: نگینہ
genius: جینیئس
gift: تحفہ
glasses: عینک
glove: دستانہ
goalkeeper: گول کیپر
goods: مال
goose: ہنس {hans}
gourmet: کھانے کا شوقین
graduation: گریجویشن
grass: گھاس
grievance: ناراضی
guest: مہمان
guidebook: گائیڈ بک
guitar: گٹار
gym: جم
habit: عادت
hand: ہاتھ
happiness: خوشی
harbor: بندرگاہ
hat: ٹوپی
head: سر
headline: سرخی
heart: دل
heating: ہیٹنگ
hedge: باڑ
helicopter: ہیلی کاپٹر
helmet: ہیلمٹ
help-noun: مدد
hero: ہیرو
hero-brave: ہیرو
heroine: ہیروئن
highway: شاہراہ
hill: پہاڑی
holiday: چھٹی
home: گھر
honey: شہد
hospital: ہسپتال
hostel: ہاسٹل
hotel: ہوٹل
hour: گھنٹہ
house: گھر
hunger: بھوک
husband: شوہر
hypothesis: مفروضہ
ice: برف
ice-cream: آئس کریم
idea: خیال
idiosyncrasy: انوکھی عادت
illness: بیماری
income: آمدنی
infection: انفیکشن
ingredient: جزو
inheritance: وراثت
injustice: ناانصافی
insect: کیڑا
inside: اندرونی حصہ
inspection: معائنہ
instrument: ساز
insurance: بیمہ
intention: ارادہ
interest-money: سود
intermediary: ثالث
intuition: وجدان
investigation: تفتیش
investor: سرمایہ کار
invoice: بل
iron: لوہا
island: جزیرہ
itinerary: سفری منصوبہ
jacket: جیکٹ
jam: جام
jargon: اصطلاحات
jazz: جاز
job: نوکری
job-interview: انٹرویو
journalism: صحافت
journalist: صحافی
journey: سفر
joy: خوشی
judge-contest: جج
judgment: سوجھ بوجھ
juice: جوس
key: چابی
kind: قسم
kitchen: باورچی خانہ
kitten: بلی کا بچہ
knack: ہنر
knife: چھری
laboratory: تجربہ گاہ
lack-noun: کمی
ladder: سیڑھی
lake: جھیل
landlady: مکان مالکن
landlord: مالک مکان
language: زبان
lap: گود
laptop: لیپ ٹاپ
lawyer: وکیل
leak-noun: رساؤ
lease: کرایہ نامہ
lecture: لیکچر
lesson: سبق
letter: خط
lettuce: سلاد پتا
library: لائبریری
life: زندگی
light: روشنی
light-lamp: بتی
lighting: روشنی
likelihood: امکان
list: فہرست
loan: قرض
logo: لوگو
loss: نقصان
luck: قسمت
luggage: سامان
malfunction: خرابی
malice: بدنیتی
man: آدمی
manager: مینیجر
manufacturer: بنانے والی کمپنی
manuscript: مسودہ
map: نقشہ
marathon: میراتھن
mark: نشان
market: بازار
marriage: شادی
masterpiece: شاہکار
material: میٹیریل
matter: معاملہ
meadow: سبزہ زار
meal: کھانا
meaning: مطلب
meat: گوشت
mechanic: مکینک
mechanism: میکانزم
medal: تمغہ
medication: دوا
medicine: دوا
meeting: میٹنگ
melody: دھن
memory: حافظہ
memory-recollection: یاد
menu: مینو
merger: انضمام
merit: خوبی
message: پیغام
method: طریقہ
methodology: طریقۂ کار
microscope: خوردبین
middle: بیچ کا حصہ
midnight: آدھی رات
milk: دودھ
mill: چکی {chakkī}
millionaire: کروڑ پتی
mind: ذہن
minute: منٹ
mirror: آئینہ
mistake: غلطی
misunderstanding: غلط فہمی
mixture: آمیزہ
model-original: نمونہ
moment: لمحہ
monday: پیر
money: پیسے
month: مہینہ
moonlight: چاندنی
morning: صبح
mother: ماں
motorcycle: موٹر سائیکل
mountain: پہاڑ
mountaineer: کوہ پیما
mouse: چوہا
mouth: منہ
movie: فلم
museum: عجائب گھر
mushroom: کھمبی
music: موسیقی
musical-instrument: ساز
mystery: معما
name: نام
nap: جھپکی
necessity: ضرورت
necklace: ہار
neighbor: پڑوسی
neighborhood: محلہ
news: خبر
newspaper: اخبار
night: رات
noise: شور
noon: دوپہر
north: شمال
nose: ناک
nostalgia: ماضی کی یاد
note: رقعہ
novel: ناول
number: نمبر
nurse: نرس
object: چیز
obligation: ذمہ داری
ocean: سمندر
offer-noun: پیشکش
office: دفتر
old-age: بڑھاپا
older-brother: بڑا بھائی
olive: زیتون
onion: پیاز
opinion: رائے
optimist: رجائیت پسند
option: متبادل
orchard: پھلوں کا باغ
orchestra: آرکسٹرا
origin: اصل
outcome: نتیجہ
outset: آغاز
outside: بیرونی حصہ
owl: الو
package: پارسل
page: صفحہ
pain: درد
painting: پینٹنگ
pan: فرائی پین
pancake: پین کیک
panorama: منظر
parasite: طفیلی کیڑا
parent: والدین
park: پارک
parrot: طوطا
part: حصہ
participant: شریک
party: پارٹی
party-contract: فریق
passenger: مسافر
passport: پاسپورٹ
past-noun: ماضی
pasta: پاستا
path: راستہ
patience: صبر
patient: مریض
payment: ادائیگی
peach: آڑو
peanut: مونگ پھلی
pear: ناشپاتی
peasant: کسان
pedestrian: راہگیر
pencil: پنسل
peninsula: جزیرہ نما
pension: پنشن
people: لوگ
person: شخص
pessimist: قنوطی
pharmacy: فارمیسی
philanthropist: مخیر شخص
phone: فون
photo: تصویر
piano: پیانو
picnic: پکنک
pie: پائی
piece: ٹکڑا
pigeon: کبوتر
pill: گولی
pine-tree: چیڑ کا درخت
pineapple: انناس
pizza: پیزا
place: جگہ
plan: منصوبہ
plane: ہوائی جہاز
planet: سیارہ
plant: پودا
plastic: پلاسٹک
plate: پلیٹ
platform: پلیٹ فارم
plumber: پلمبر
plumbing: پانی کے پائپ
population: آبادی
porch: برآمدہ
portrait: خاکہ
possibility: امکان
postcard: پوسٹ کارڈ
posterity: آنے والی نسلیں
pot: دیگچی
potato: آلو
precision: باریکی
preconception: پیشگی تصور
predecessor: پیش رو
presentation: پریزنٹیشن
price: قیمت
printer: پرنٹر
prize: انعام
problem: مسئلہ
procedure: کارروائی
profession: پیشہ
professional-noun: پیشہ ور
professor: پروفیسر
profit: منافع
profitability: نفع بخشی
progress: پیش رفت
project: منصوبہ
proof: ثبوت
proposal: تجویز
proposition: پیشکش
publisher: ناشر
pumpkin: کدو
puppy: پلا
purpose: مقصد
qualm: خدشہ
queen: ملکہ
question: سوال
radiator: ریڈی ایٹر
rain: بارش
rainbow: دھنک
raincoat: برساتی
reader: قاری
reason: وجہ
reassurance: تسلی
receipt: رسید
recipe: ترکیب
recluse: گوشہ نشین
reconciliation: صلح
refrigerator: فریج
refund: رقم کی واپسی
region: خطہ
remark: تبصرہ
remorse: ندامت
removal: صفایا
rent-noun: کرایہ
repair-noun: مرمت
report: رپورٹ
reproach: ملامت
requirement: تقاضا
research: تحقیق
researcher: محقق
resemblance: مشابہت
reservation: بکنگ
resident: باشندہ
resilience: ثابت قدمی
resource: وسیلہ
restaurant: ریستوران
restoration: بحالی
restroom: واش روم
result: نتیجہ
rice: چاول
rift: دراڑ
right-entitlement: حق
ring: انگوٹھی
risk: خطرہ
river: دریا
road: سڑک
rock: پتھر
room: کمرہ
roommate: روم میٹ
route: راستہ
routine: معمول
rug: قالین
rule: اصول
rumor: افواہ
runner: دوڑنے والا
sacrifice: قربانی
safety: حفاظت
sailor: ملاح
salad: سلاد
salary: تنخواہ
sale: فروخت
salt: نمک
sample: نمونہ
sandal: سینڈل
sandwich: سینڈوچ
sarcasm: طنز
saturday: ہفتہ
sauce: چٹنی
savings: جمع پونجی
scarf: مفلر
schedule: شیڈول
scholarship: وظیفہ
school: اسکول
science: سائنس
scientist: سائنس دان
scooter: اسکوٹر
screenplay: اسکرپٹ
seat: سیٹ
second-time: سیکنڈ
seed: بیج
seedling: ننھا پودا
seller: دکاندار
seminar: سیمینار
sequel: اگلا حصہ
service-transport: سروس
setback: ناکامی
shame: شرم
share-stock: شیئر
shelf: شیلف
shift: شفٹ
ship: بحری جہاز
shirt: قمیض
shoe: جوتا
shoelace: تسمہ
shower: شاور
side: طرف
side-effect: ضمنی اثر
silence: خاموشی
silhouette: ہیولا
simplicity: سادگی
situation: صورت حال
sketch: خاکہ
sketchbook: اسکیچ بک
sleep-noun: نیند
slice: ٹکڑا
smell-noun: بو
smile-noun: مسکراہٹ
snail: گھونگا
snowstorm: برفانی طوفان
soap: صابن
soccer: فٹ بال
sofa: صوفہ
soil: مٹی
solitude: تنہائی
solution: حل
son: بیٹا
song: گانا
sorrow: غم
soul: روح
soup: سوپ
south: جنوب
souvenir: سوغات
species: نوع
specimen: نمونہ
speech: تقریر
spelling: املا
spice: مسالا
spider: مکڑی
spontaneity: بے ساختگی
spoon: چمچ
spoonful: چمچ
spring: بہار
stain: داغ
staircase: زینہ
stairs: سیڑھیاں
stamina: دم خم
star: ستارہ
state: حالت
station: اسٹیشن
steel: فولاد
stew: سالن
stomachache: پیٹ کا درد
store: دکان
storm: طوفان
story: کہانی
stove: چولہا
stranger: اجنبی
street: گلی
strength: طاقت
stress: ذہنی دباؤ
strong-point: خوبی
student: طالب علم
studio: اسٹوڈیو
study-noun: تحقیق
subordinate: ماتحت
subsidy: امداد
subtitle: سب ٹائٹل
suburb: نواحی علاقہ
success: کامیابی
sugar: چینی
suit: سوٹ
suitcase: سوٹ کیس
summer: گرمیاں
summit: چوٹی
sunday: اتوار
sunrise: طلوع آفتاب
sunset: غروب آفتاب
supplier: سپلائر
suspension: معطلی
sweater: سویٹر
synopsis: خلاصہ
table: میز
tactic: حکمت عملی
talent: صلاحیت
task: کام
taxi: ٹیکسی
tea: چائے
teacher: استاد
tear: آنسو
technical-drawing: نقشہ
telescope: دوربین
temptation: ترغیب
tenacity: مستقل مزاجی
tenant: کرایہ دار
tennis: ٹینس
terms: شرائط
terrace: ٹیرس
terrain: علاقہ
theater: تھیٹر
theory: نظریہ
thermometer: تھرمامیٹر
thesis: مقالہ
thief: چور
thing: چیز
thirst: پیاس
ticket: ٹکٹ
tide: جوار بھاٹا
time: وقت
time-occasion: بار
times-period: زمانہ
timidity: جھجک
tomato: ٹماٹر
tone: لہجہ
top: چوٹی
tourist: سیاح
towel: تولیہ
town: شہر
traffic: ٹریفک
traffic-light: ٹریفک سگنل
train: ٹرین
tram: ٹرام
traveler: مسافر
tree: درخت
trifle: معمولی بات
trip: سفر
truck: ٹرک
trust-noun: اعتماد
truth: سچ
tuesday: منگل
tulip: گل لالہ
tunnel: سرنگ
umbrella: چھتری
university: یونیورسٹی
use-benefit: فائدہ
vaccine: ویکسین
valley: وادی
value: قدر
van: وین
vase: گلدان
vegetable: سبزی
vegetation: نباتات
ventilation: ہوا کا گزر
verge: دہانہ
vicinity: آس پاس
village: گاؤں
villager: گاؤں والا
vinegar: سرکہ
violet: بنفشہ
violin: وائلن
virtuoso: استاد
visa: ویزا
visit-noun: آمد
visitor: ملاقاتی
voice: آواز
volcano: آتش فشاں
volunteer: رضاکار
wage: اجرت
wait-noun: انتظار
waiter: ویٹر
walk-noun: سیر
wallet: بٹوا
warning: تنبیہ
washing-machine: واشنگ مشین
watch-noun: گھڑی
water: پانی
waterfall: آبشار
waterfront: ساحل
wave: لہر
way: طریقہ
way-route: راستہ
website: ویب سائٹ
wedding: شادی
wedding-dress: دلہن کا جوڑا
weed: جھاڑ جھنکاڑ
week: ہفتہ
whale: وہیل
wheat: گندم
wife: بیوی
wildflower: جنگلی پھول
wind: ہوا {havā}
window: کھڑکی
winner: فاتح
winter: سردیاں
woman: خاتون
wood: لکڑی
word: لفظ
work-noun: کام
worker: مزدور
workshop: ورکشاپ
world: دنیا
wound: زخم
wrist: کلائی
writer: ادیب
yacht: بادبانی کشتی
year: سال
yoga: یوگا
younger-sister: چھوٹی بہن
youth: جوانی
zoology: حیوانیات
able: قابل
absurd: بے تکا
accustomed: عادی
additional: اضافی
affordable: کم خرچ
afraid: خوف زدہ
aghast: ہکا بکا
allergic: الرجک
alone: اکیلا
ancient: قدیم
annual: سالانہ
antique: قدیم
apprehensive: فکرمند
arduous: کٹھن
asleep: سویا ہوا
astonished: حیرت زدہ
austere: سادہ
averse: مخالف
bad: برا
beautiful: خوبصورت
big: بڑا
black: کالا
blue: نیلا
brave: بہادر
bright: روشن
brown: بھورا
bureaucratic: دفتری
busy: مصروف
callous: سنگدلانہ
candid: بے لاگ
certain: پر یقین {pur-yaqīn}
cheap: سستا
chilly: سرد
clean: صاف
clear: واضح
close-adj: قریبی
closed: بند
coastal: ساحلی
cognitive: ذہنی
cold: ٹھنڈا
comfortable: آرام دہ
conciliatory: مصالحانہ
conscientious: دیانت دارانہ
contemporary: عصری
contractual: معاہداتی
convenient: مناسب
convinced: قائل
correct: درست
counterproductive: الٹا نقصان دہ
cozy: آرام دہ
credible: معتبر
crowded: کھچا کھچ بھرا
curious: متجسس
cynical: بدگمان
daily: روزمرہ
dangerous: خطرناک
daunting: دشوار
dear: پیارا
delicious: مزیدار
delighted: بہت خوش
demanding: سخت گیر
dense: گھنا
derelict: خستہ حال
detailed: مفصل
detrimental: نقصان دہ
different: مختلف
difficult: مشکل
disparaging: توہین آمیز
distant: دور
dry: خشک
durable: پائیدار
easy: آسان
eccentric: سنکی
elaborate: پرتکلف
elated: نہال
elderly: بزرگ
elegant: خوش پوش
embarrassed: شرمندہ
eminent: نامور
empty: خالی
energetic: پھرتیلا
enormous: بہت بڑا
entitled: حقدار
ephemeral: عارضی
ethical: اخلاقی
exhausted: نڈھال
exhausting: تھکا دینے والا
expensive: مہنگا
experienced: تجربہ کار
extra: اضافی
fake: نقلی
familiar: مانوس
famous: مشہور
fascinating: نہایت دلچسپ
faulty: خراب
favorite: پسندیدہ
ferocious: خونخوار
financial: مالی
fine-acceptable: ٹھیک
first: پہلا
fixed: مقرر
flexible: لچکدار
forgetful: بھلکڑ
forlorn: اداس
formal: باضابطہ
former-first: اول الذکر
formidable: زبردست
free-of-charge: مفت
fresh: تازہ
fried: تلا ہوا
full: بھرا
furious: آگ بگولا
future-adj: آئندہ
generous: فراخ دل
gentle: ہلکا
genuine: سچا
glad: خوش
gloomy: اداس
good: اچھا
great-degree: بڑا
green: ہرا
haphazard: بے ترتیب
happy: خوش
harmless: بے ضرر
haughty: مغرور
heavy: بھاری
heavy-intense: تیز
helpful: مددگار
heroic: جانباز
high: اونچا
horrible: بھیانک
hostile: مخالف
hot: گرم
huge: بہت بڑا
human: انسانی
hungry: بھوکا
icy: یخ بستہ
immense: بے پناہ
impeccable: بے عیب
imperceptible: غیر محسوس
impossible: ناممکن
independent: آزاد
indignant: برہم
inexcusable: ناقابل معافی
infallible: بے خطا
ingenious: کمال کا
inscrutable: پراسرار
insensitive: دل آزار
insightful: بصیرت افروز
ironic: ستم ظریفانہ
isolated: الگ تھلگ
knowledgeable: صاحب علم
large: بڑا
last: آخری
last-previous: پچھلا
lasting: دیرپا
late: لیٹ
latter: مؤخر الذکر
lazy: سست
likely: متوقع
limitless: لامحدود
local: مقامی
lonely: تنہا
long: لمبا
lost: بھٹکا ہوا
loud: اونچا
low: نیچا
ludicrous: مضحکہ خیز
lyrical: شاعرانہ
magnanimous: اعلیٰ ظرف
magnificent: شاندار
main: مرکزی
married: شادی شدہ
meager: ناکافی
medieval: قرون وسطیٰ کا
melancholy: غمگین
meteorological: موسمیاتی
methodical: منظم
meticulous: باریک بین
mild: ہلکا
mistaken: غلطی پر
modern: جدید
modest-small: معمولی
monotonous: یکسانیت بھرا
monthly: ماہانہ
naive: بھولا {bholā}
narrow: تنگ
near-adj: قریبی
necessary: ضروری
negligible: نہ ہونے کے برابر
new: نیا
next: اگلا
nice: اچھا
noisy: پرشور
numb: سن {sunn}
obliged: پابند
offended: خفا
old: پرانا
only-adj: واحد
optimistic: پرامید
opulent: شاہانہ
orange-color: نارنجی
ornate: منقش
outmoded: فرسودہ
painstaking: جان توڑ
paramount: سب سے اہم
perceptive: زیرک
perfect: بہترین
phenomenal: زبردست
plain: سادہ
plausible: قابل یقین
pleasant: خوشگوار
poisonous: زہریلا
popular: مقبول
possible: ممکن
precious: قیمتی
prestigious: نامور
profound: گہرا
prohibitive: بساط سے باہر
prone: زد میں
proud: نازاں
public: عوامی
punctual: وقت کا پابند
quiet: خاموش
rare: نایاب
raw: کچا
ready: تیار
realistic: حقیقت پسندانہ
reasonable: مناسب
red: لال
refreshing: فرحت بخش
regular: باقاعدہ
reliable: قابل اعتماد
relieved: مطمئن
remarkable: غیر معمولی
resounding: زوردار
retired: ریٹائرڈ
rickety: خستہ
right-person: حق پر
rural: دیہی
safe: محفوظ
salty: نمکین
same: وہی
sarcastic: طنزیہ
satisfied: مطمئن
scared: ڈرا ہوا
second: دوسرا
sedentary: بیٹھے رہنے والا
sensible: سمجھدار
sentimental: جذباتی
serious: سنجیدہ
sharp: تیز
short: مختصر
sick: بیمار
small: چھوٹا
smooth: یکجان
soft: نرم
solar: شمسی
sole: واحد
solitary: تنہا
spacious: کشادہ
spare: فالتو
special: خاص
spicy: مرچوں والا
spontaneous: بے ساختہ
steep: چڑھائی والا
still-motionless: ساکت
strange: عجیب
stray: آوارہ
stressful: اعصاب شکن
strict: سخت
stringent: کڑا
structural: ساختی
stuffy: حبس زدہ
suburban: مضافاتی
superficial: سطحی
superfluous: غیر ضروری
surprised: حیران
tacit: خاموش
tactful: موقع شناس
talented: باصلاحیت
tall: لمبا
technical: تکنیکی
tedious: بیزار کن
third: تیسرا
thoughtful: خیال رکھنے والا
timid: شرمیلا
tiny: ننھا
tired: تھکا ہوا
touched: متاثر
tranquil: پرسکون
treacherous: پرخطر
true: سچ
unable: قاصر
unaware: بے خبر
uncanny: حیران کن
unemployed: بے روزگار
unequivocal: دو ٹوک
unexpected: غیر متوقع
unlikely: بعید از قیاس
unnerving: پریشان کن
unusual: غیر معمولی
upset: ناراض
urban: شہری
urgent: ضروری
useful: مفید
useless: بے کار
warm: گرم
wary: محتاط
wealthy: دولت مند
well-paid: اچھی تنخواہ والا
white: سفید
whole: پورا
wild: جنگلی
wise: دانشمندانہ
wooden: لکڑی کا
worth: کے قابل
young: جوان
abroad: بیرون ملک
admittedly: مانا کہ
again: دوبارہ
ahead: آگے
all-the-more: اور بھی
almost: تقریباً
already: پہلے ہی
always: ہمیشہ
anyway: ویسے بھی
at-first: شروع میں
at-least: کم از کم
at-that-time: اس وقت
away: دور
back: واپس
barely: بمشکل
beforehand: پہلے سے
bravely: بہادری سے
by-mistake: غلطی سے
calmly: اطمینان سے
carefully: احتیاط سے
clearly: صاف
completely: بالکل
confidently: اعتماد سے
constantly: مسلسل
correctly: ٹھیک سے
desperately: شدت سے
differently: مختلف انداز سے
diligently: تندہی سے
earlier: پہلے
early: جلدی
easily: آسانی سے
enormously: بے حد
entirely: پوری طرح
eventually: بالآخر
ever: کبھی
everywhere: ہر طرف
exactly: بالکل
far: دور
fiercely: پوری قوت سے
finally: آخرکار
first-adv: سب سے پہلے
first-time: پہلی بار
fluently: روانی سے
for-free: مفت
formerly: کبھی
frankly: سچ پوچھو تو
generally: عموماً
generously: دل کھول کر
gently: آہستہ آہستہ
gladly: بخوشی
happily: مزے سے
hard-adv: محنت سے
hardly: مشکل سے
hardly-ironic: شاید ہی
heavily: زور سے
here: یہاں
high-adv: اوپر
hysterically: دیوانہ وار
immediately: فوراً
in-detail: تفصیل سے
in-person: ذاتی طور پر
incidentally: ویسے
indefinitely: غیر معینہ مدت تک
inside-adv: اندر
instinctively: بے اختیار
irrevocably: حتمی طور پر
just: ابھی ابھی
last-night: کل رات
late-adv: دیر سے
later: بعد میں
legally: قانونی طور پر
long-ago: بہت پہلے
long-time: دیر تک
loudly: زور سے
necessarily: لازماً
nervously: گھبراتے ہوئے
never: کبھی نہیں
nevertheless: پھر بھی
normally: عام طور پر
notoriously: بدنامی کی حد تک
now: اب
of-course: بے شک
often: اکثر
on-reflection: غور کرنے پر
on-time: وقت پر
once: ایک بار
once-formerly: کسی زمانے میں
one-day: ایک دن
online: آن لائن
outdoors: کھلی فضا میں
outside-adv: باہر
overnight: راتوں رات
patiently: صبر سے
perhaps: شاید
precisely: ٹھیک
probably: غالباً
proudly: فخر سے
quickly: جلدی سے
quietly: چپکے سے
quite-possibly: عین ممکن
rarely: کم ہی
rather: خاصا
really: واقعی
reluctantly: بے دلی سے
respectively: بالترتیب
right-direction: دائیں
secretly: چپکے چپکے
seldom: کم ہی
significantly: نمایاں طور پر
silently: خاموشی سے
simply: بس
slightly: ذرا
slowly: آہستہ
smugly: خود پسندی سے
sometimes: کبھی کبھی
somewhat: کسی حد تک
soon: جلد
still: اب بھی
substantially: کافی حد تک
suddenly: اچانک
sufficiently: کافی
surreptitiously: چوری چھپے
terribly: بے حد
there: وہاں
today: آج
together: ایک ساتھ
tomorrow: کل
tonight: آج رات
twice: دو بار
unfortunately: بدقسمتی سے
unusually: غیر معمولی طور پر
upstairs: اوپر
usually: عموماً
warmly: گرمجوشی سے
well: اچھی طرح
wholly: سراسر
wistfully: حسرت سے
yesterday: کل
yet: ابھی تک
