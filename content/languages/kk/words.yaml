mia: Мия
ms-novak: Новак ханым
nina: Нина
sara: Сара
leo: Лео
mr-silva: Силва мырза
omar: Омар
tom: Том
cairo: Каир
canada: Канада
india: Үндістан
paris: Париж
tokyo: Токио
a-few: бірнеше
a-little: аздап
about: туралы
about-to: -ғалы тұр
across: арқылы
after: кейін
against: қарсы
ago: бұрын
all: барлық
along: бойымен
also: да
although: -са да
among: арасында
and: және
any: кез келген
anyone: біреу
anything: бірдеңе
anything-but: мүлде емес
around: айналасында
as: ретінде
as-if: бейне бір
as-long-as: -са болғаны
as-soon-as: бойда
at: -да
because: өйткені
because-of: кесірінен
before: бұрын
behind: артында
between: арасында
both: екеуі де
but: бірақ
but-rather: керісінше
by: арқылы
congratulations: құттықтаймын
despite: қарамастан
down: төмен
during: кезінде
each-other: бір-бірі
eight: сегіз
either: не
enough: жеткілікті
even: тіпті
even-if: -са да
every: әр
everyone: бәрі
everything: бәрі
excuse-me: кешіріңіз
far-from: былай тұрсын
few: аз
five: бес
for: үшін
for-duration: бойы
forty: қырық
four: төрт
from: -дан
he: ол
her: оның
his: оның
how: қалай
how-long: қанша уақыт
how-many: неше
how-much: қанша
however: алайда
i: мен
if: егер
in: ішінде
in-accordance-with: сәйкес
in-case: сақтық үшін
in-front: алдында
in-terms-of: тұрғысынан
in-view-of: ескере отырып
instead-of: орнына
into: ішіне
it: ол
its: оның
judging-by: қарағанда
just-as: сияқты
least: ең аз
less: азырақ
let-alone: түгіл
like-similar: сияқты
little-amount: аз
many: көп
million: миллион
more: көбірек
most: ең
much: көп
my: менің
near: жанында
neither: да … емес
next-to: қасында
nine: тоғыз
no: жоқ
no-matter: бәрібір
no-sooner: сол еді
nobody: ешкім
none: ешқандай
nor: да … емес
not: емес
nothing: ештеңе
oclock: сағат
of: -ның
on: үстінде
on-condition-that: деген шартпен
one: бір
one-general: адам
only: тек
or: немесе
other: басқа
otherwise: әйтпесе
our: біздің
out: сыртқа
outside-of: сыртында
over: үстінен
owing-to: байланысты
own: өз
please: өтінемін
plenty: мол
provided-that: жағдайда
self: өзі
several: бірнеше
she: ол
since: бері
six: алты
so: сондықтан
so-degree: сонша
so-that: үшін
some: біраз
someone: біреу
something: бірдеңе
sorry: кешіріңіз
such: мұндай
ten: он
than: қарағанда
thank-you: рақмет
that: анау
that-clause: деп
their: олардың
then: сосын
they: олар
thirty: отыз
this: бұл
three: үш
through: арқылы
throughout: бойы
thus: солай
to: -ға
too: тым
toward: қарай
twelve: он екі
twenty: жиырма
two: екі
under: астында
unless: -маса
until: дейін
up: жоғары
very: өте
we: біз
what: не
whatever: не болса да
when: қашан
when-link: кезде
where: қайда
where-from: қайдан
where-link: жерде
where-to: қайда
whereas: ал
wherever: қайда болса да
whether: ма, жоқ па
which: қай
whichever: қайсысы болса да
while: кезде
who: кім
whoever: кім болса да
whose: кімнің
whose-link: оның
why: неге
with: -мен
with-all-due-respect: айыпқа бұйырмаңыз
with-regard-to: қатысты
within: ішінде
without: -сыз
yes: иә
you: сен
you-plural: сендер
your: сенің
abhor: суқаны сүймеу
accept: қабылдау
accrue: есептелу
act: әрекет ету
add: қосу
adhere: сақтау
admire: сүйсіну
admit: мойындау
adore: жанындай жақсы көру
affect: әсер ету
afford: шамасы келу
agree-consent: келісу
alleviate: жеңілдету
allot: бөлу
analyze: талдау
announce: хабарлау
answer: жауап беру
apologize: кешірім сұрау
appear: пайда болу
appreciate: бағалау
argue: ұрсысу
arise: туындау
arrest: тұтқындау
arrive: келу
ask: сұрау
ask-for: сұрау
ask-request: өтіну
attack: тап беру
attend: қатысу
attract: тарту
automate: автоматтандыру
avoid: аулақ болу
babysit: бала қарау
bake: пісіру
bark: үру
be: болу
become: болу
beg: жалыну
begin: бастау
believe: сену
belong: тиесілі болу
bequeath: мұраға қалдыру
blame: кінәлау
blow: соғу
boil: қайнату
book-verb: брондау
borrow: ала тұру
break-down: бұзылу
break-intransitive: сыну
bring: әкелу
brood: уайымға бату
build: салу
burn: күйдіру
burn-intransitive: күю
buy: сатып алу
call: қоңырау шалу
call-name: атау
calm-verb: тыныштандыру
can: істей алу
cancel: болдырмау
carry: тасу
catch: ұстау
catch-fire: тұтану
catch-transport: үлгеру
cause: себеп болу
celebrate: тойлау
change: өзгерту
change-intransitive: өзгеру
change-mind: айну
charge-battery: қуаттау
cheat-swindle: алдау
check: тексеру
chew: шайнау
choose: таңдау
chop: турау
clap: қол соғу
clean-verb: тазалау
clear-disperse: сейілу
climb: өрмелеу
close: жабу
clutch: қысып ұстау
collaborate: бірлесіп жұмыс істеу
collect: жинау
collide: соқтығысу
come: келу
commute: жұмысқа қатынау
compare: салыстыру
complain: шағымдану
complicate: қиындату
comply: сақтау
concede: мойындау
concentrate: зейін қою
conclude: қорытынды жасау
condone: көз жұма қарау
confess: мойындау
confide: сыр айту
confirm: растау
confuse-mix-up: шатастыру
consider: қарастыру
consider-regard: санау
consult: кеңесу
contain: құрамында болу
continue: жалғастыру
cook: пісіру
cooperate: ынтымақтасу
cost: тұру
cough: жөтелу
crawl: еңбектеу
create: жасау
creep: ұрлана басу
criticize: сынау
cross: өту
cry: жылау
cut: кесу
damage-verb: зақымдау
dance: билеу
daydream: қиялға берілу
deceive: алдау
decide: шешу
decline: бас тарту
decorate: безендіру
deliver: жеткізу
demand: талап ету
demolish: бұзу
depend: тәуелді болу
deprive: айыру
descend: түсу
describe: суреттеу
design-verb: жобалау
destroy: құрту
die: қайтыс болу
diminish: азаю
dine: тамақтану
disappear: жоғалу
discover: табу
discuss: талқылау
disperse: тарқау
do: істеу
donate: сыйға тарту
draw: сурет салу
drink: ішу
drive: жүргізу
drown: суға кету
dye: бояу
eat: жеу
ebb: қайту
echo-verb: жаңғыру
edit: редакциялау
emulate: үлгі тұту
end-verb: аяқталу
enter: кіру
estimate: шамалау
evoke: ояту
exaggerate: асыра айту
examine: зерттеу
excuse-verb: ақтау
exist: бар
exit: шығу
expect: күту
expire: мерзімі біту
explain: түсіндіру
express: білдіру
fabricate: ойдан шығару
fail: сәтсіз аяқталу
fail-to: орындамау
fall: құлау
fall-asleep: ұйықтап қалу
fear-verb: қорқу
feed: тамақтандыру
feel: сезіну
feign: сылтаурату
fight: алысу
finance-verb: қаржыландыру
find: табу
finish: бітіру
finish-rank: орын алу
fish-verb: балық аулау
fit: шақ келу
fix: жөндеу
flatter: жағымпаздану
flicker: жыпылықтау
flourish: жайқалу
fluctuate: құбылу
fly: ұшу
follow: еру
follow-advice: құлақ асу
follow-logically: қорытынды шығу
forfeit: айырылу
forget: ұмыту
forgive: кешіру
formulate: тұжырымдау
frown: қабақ түю
fry: қуыру
fulfill: орындау
gasp: аһ деу
gather: жиналу
gaze: телміру
get: алу
giggle: сықылықтау
give: беру
gnaw: кеміру
go: бару
go-out: сыртқа шығу
go-shopping: дүкен аралау
grab: ұстай алу
grow: өсу
grow-up: өсу
grumble: күңкілдеу
haggle: саудаласу
hand-out: үлестіру
hand-verb: ұстату
hang: ілу
happen: болу
harm-verb: зиян келтіру
hate: жек көру
have: бар
hear: есту
help: көмектесу
herald: хабаршысы болу
hesitate: екі ойлы болу
hinder: кедергі келтіру
hire: жұмысқа алу
hit: ұру
hold: ұстау
hold-event: өткізу
honk: сигнал беру
huddle: бүрісу
hug: құшақтау
hunt: аң аулау
hurt-injure: жарақаттау
identify: анықтау
ignore: елемеу
include: қамту
influence-verb: ықпал ету
inherit: мұраға алу
insist: талап ету
inspire: шабыт беру
interrupt: сөзін бөлу
interview-verb: сұхбат алу
invite: шақыру
iron-verb: үтіктеу
itch: қышу
keep: сақтау
keep-store: сақтау
kiss: сүю
knit: тоқу
know: білу
know-person: тану
lack: жетіспеу
lament: жоқтау
land-verb: қону
last-verb: созылу
laugh: күлу
lead-to: әкелу
learn: үйрену
leave: кету
leave-behind: қалдыру
leave-in-state: қалдыру
lend: бере тұру
let: рұқсат ету
lie: жату
like: ұнату
listen: тыңдау
live: тұру
lock: құлыптау
look: қарау
look-for: іздеу
look-seem: көріну
lose: жоғалту
lose-game: жеңілу
love: жақсы көру
maintain: күтіп ұстау
make: жасау
manage: қолынан келу
march-verb: сап түзеп жүру
may: мүмкін
may-allowed: болады
mean: білдіру
measure: өлшеу
mediate: араағайындық ету
meet: кездесу
meet-satisfy: сай келу
melt: еру
mention: ауызға алу
misplace: бір жерге қоя салу
miss: қалып қою
miss-event: құр қалу
misunderstand: қате түсіну
move: қозғалу
multiply: көбею
must: керек
must-deduction: болуы керек
need: керек
neglect: қараусыз қалдыру
nod: бас изеу
notice: байқау
obey: бағыну
offend: ренжіту
offer: ұсыну
open: ашу
order: тапсырыс беру
outweigh: басым болу
overestimate: асыра бағалау
oversee: қадағалау
own-verb: иелік ету
pack: жинау
paint: сырлау
pass: өту
pass-exam: тапсыру
pay: төлеу
peel: аршу
perch: қонақтау
pin-verb: қадау
plan-verb: жоспарлау
play: ойнау
play-music: ойнау
plummet: құлдырау
plunge: сүңгу
portray: бейнелеу
postpone: кейінге қалдыру
pounce: бас салу
pound-beat: дүрсілдеу
practice-verb: жаттығу
praise: мақтау
prefer: артық көру
prepare: дайындау
press: басу
print: басып шығару
prolong: ұзарту
promise: уәде беру
pronounce: айту
protect: қорғау
prove: дәлелдеу
provoke: тудыру
publish: жариялау
pull: тарту
push: итеру
put: қою
rain-verb: жаңбыр жауу
raise: көтеру
raise-question: көтеру
reach: жету
read: оқу
realize: түсіну
reassure: сабырға шақыру
rebuild: қайта салу
rebuke: сөгу
receive: алу
recognize: тану
recommend: кеңес беру
reduce: азайту
refund-verb: қайтару
refuse: бас тарту
register: тіркелу
regret: өкіну
reject: қабылдамау
relax: демалу
rely: сүйену
remain: қалу
remember: есіне түсу
reminisce: еске алу
remove: алып тастау
renew: жаңарту
renovate: жөндеуден өткізу
rent-verb: жалға алу
repair: жөндеу
repay: өтеу
reply: жауап беру
report-verb: хабарлау
require: талап ету
rescue: құтқару
resent: ренжу
resign: жұмыстан кету
respect-verb: сыйлау
respond: жауап беру
return: оралу
revise: қайта қарау
ring-verb: шырылдау
rise: өсу
rub: уқалау
ruin: бүлдіру
rumble: гүрілдеу
run: жүгіру
run-away: қашып кету
rush-in: жүгіріп кіру
rustle: сыбдырлау
sacrifice-verb: құрбан ету
sail: жүзу
save: құтқару
save-economize: үнемдеу
save-money: жинау
say: айту
scrutinize: мұқият қарап шығу
search: іздеу
search-through: ақтару
see: көру
seem: көріну
sell: сату
send: жіберу
serve: ұсыну
set-clock: қою
share: бөлісу
shave: қырыну
shimmer: жылтырау
should: жөн
shout: айқайлау
show: көрсету
shrink: азаю
sigh: күрсіну
sign: қол қою
sing: ән айту
singe: шарпу
sink-verb: бату
sit: отыру
sit-down: отыру
skew: бұрмалау
sleep: ұйықтау
smell: иісі шығу
smile: жымию
snore: қорылдау
solve: шешу
sound-verb: естілу
speak: сөйлеу
speculate: жорамалдау
spend: жұмсау
spend-time: өткізу
sprout: өну
squander: ысырап ету
stand: тұру
stand-up: орнынан тұру
stare: қадала қарау
start: бастау
stay: қалу
steal: ұрлау
step-verb: басу
stipulate: көздеу
stir: араластыру
stop: тоқтау
stop-doing: қою
study: оқу
submit: тапсыру
subsidize: субсидиялау
substantiate: растау
succeed: сәтті болу
succumb: берілу
suffer: зардап шегу
suffice: жету
suggest: ұсыну
support: қолдау
survive: тірі қалу
suspect: күдіктену
swap: айырбастау
sweep: сыпыру
swim: жүзу
take: алу
take-medicine: ішу
take-out: алып шығу
take-part: қатысу
take-somewhere: апару
take-time: уақыт алу
take-transport: міну
talk: сөйлесу
taste-verb: дәмін көру
teach: үйрету
teem: толы болу
tell: айту
tell-instruct: тапсыру
tend: бейім болу
test-verb: тексеру
thank: алғыс айту
think: ойлау
throw: лақтыру
tidy-verb: жинастыру
tie: байлау
touch: қол тигізу
translate: аудару
travel: саяхаттау
treat-medically: емдеу
trust: сену
try: тырысу
try-on: киіп көру
turn: бұрылу
turn-back: кері қайту
turn-off: өшіру
turn-out: болып шығу
underestimate: жете бағаламау
understand: түсіну
unpack: босату
unplug: токтан ажырату
unravel: ашу
update: жаңарту
use: пайдалану
value-verb: бағалау
vanish: ғайып болу
vindicate: ақтау
visit: барып көру
wait: күту
wake-up: ояну
walk: жаяу жүру
want: қалау
warn: ескерту
wash: жуу
waste: ысырап ету
watch: көру
weaken: әлсірету
wear: кию
whisper: сыбырлау
win: жеңу
wish: армандау
withdraw: бас тарту
wonder: ойлану
work: жұмыс істеу
work-function: жұмыс істеу
worry: уайымдау
worry-someone: алаңдату
write: жазу
yawn: есінеу
ability: қабілет
accident: апат
accountant: есепші
accuracy: дәлдік
address: мекенжай
admirer: ғашық
advantage: артықшылық
advertising: жарнама
advice: кеңес
afternoon: түстен кейін
agility: ептілік
agreement: келісім
airline: әуе компаниясы
airport: әуежай
alarm-clock: оятқыш
amateur: әуесқой
amazement: таңданыс
amount: мөлшер
animal: жануар
ankle: тобық
annex: қосымша ғимарат
anniversary: жылдық
anonymity: анонимділік
answer-noun: жауап
anthology: антология
anthropology: антропология
apartment: пәтер
apology: кешірім
applause: қол шапалақ
apple: алма
appliance: электр құралы
applicant: үміткер
application: өтініш
appointment: қабылдау
apprentice: шәкірт
apprenticeship: шәкірттік
april: сәуір
aptitude: қабілет
architect: сәулетші
architecture: сәулет өнері
area: аудан
argument-quarrel: ұрыс-керіс
armchair: кресло
army: әскер
article: мақала
artifact: жәдігер
artist: суретші
assistant: көмекші
attention: назар
audience: көрермен
authenticity: түпнұсқалық
author: автор
back-body: арқа
backpack: рюкзак
backup: сақтық көшірме
bag: сөмке
baker: наубайшы
bakery: наубайхана
balcony: балкон
bank: банк
banker: банкир
basement: жертөле
basket: себет
bathroom: жуынатын бөлме
beach: жағажай
beard: сақал
bed: кереует
bedroom: жатын бөлме
bee: ара
beginner: жаңадан бастаушы
beginning: басы
behavior: мінез-құлық
bell: қоңырау
belongings: заттар
bench: орындық
beneficiary: мұрагер
bestseller: бестселлер
bicycle: велосипед
bill: шот
biodiversity: биоалуантүрлілік
biology: биология
birthday: туған күн
blanket: көрпе
blister: күлдіреуік
boat: қайық
body: дене
bone: сүйек
book: кітап
booking: бронь
border: шекара
boss: бастық
bottle: бөтелке
bottom: түп
bouquet: гүл шоғы
bowl: кесе
box: қорап
bracelet: білезік
branch: бұтақ
bread: нан
breakfast: таңғы ас
brevity: қысқалық
bribe: пара
bridge: көпір
brochure: кітапша
budget: бюджет
building: ғимарат
burglar: ұры
bus: автобус
butter: сары май
button: түйме
buyer: сатып алушы
cabbage: қырыққабат
cable: кабель
cafe: кафе
cake: торт
calamity: апат
calculation: есеп
campaign: науқан
candidate: үміткер
candle: майшам
canoe: каноэ
car: көлік
carpenter: ағаш ұстасы
carrot: сәбіз
case: жағдай
castle: қамал
cat: мысық
cave: үңгір
ceiling: төбе
celebrity: танымал адам
cellar: жертөле
cello: виолончель
century: ғасыр
chair: орындық
change-noun: өзгеріс
chapter: тарау
character-story: кейіпкер
cheese: ірімшік
cherry: шие
chess: шахмат
child: бала
chimney: мұржа
chocolate: шоколад
circle: шеңбер
claim-noun: тұжырым
classroom: сынып
client: клиент
climate: климат
clinic: емхана
clock: сағат
closet: шкаф
closing-time: жабылар кез
coal: көмір
coast: теңіз жағасы
coat: пальто
coffee: кофе
cold-noun: суық
collaboration: ынтымақтастық
collapse-noun: күйреу
colleague: әріптес
collection: жиынтық
color: түс
commodity: тауар
communication: қарым-қатынас
community: қоғам
companionship: серіктік
company: компания
compensation: өтемақы
competition: жарыс
complaint: шағым
concern: уайым
concert: концерт
conductor: дирижер
conference: конференция
conference-room: мәжіліс залы
confidence: сенімділік
conjecture: жорамал
consternation: абыржу
constraint: шектеу
consultation: кеңесу
contest: байқау
contract: келісімшарт
contractor: мердігер
cook-noun: аспаз
cookie: печенье
cooking: аспаздық
copy: көшірме
copy-imitation: көшірме
corner: бұрыш
corporation: корпорация
correlation: корреляция
cost-noun: шығын
cottage: саяжай
counsel: кеңес
country: ел
countryside: ауыл
course-direction: бағыт
criterion: өлшемшарт
critic: сыншы
criticism: сын
crowd: қалың жұрт
crumb: үгінді
cup: шыныаяқ
curator: куратор
current-water: ағыс
curtain: перде
customer: клиент
cyclist: велосипедші
damage: зақым
data: дерек
date: күн
daughter: қыз
dawn: таң
day: күн
daytime: күндіз
debt: қарыз
decade: он жыл
deceit: өтірік
decision: шешім
degree: дәреже
delay: кідіріс
delivery: жеткізу
demolition: бұзу
dentist: тіс дәрігері
deposit: кепілақы
derision: мазақ
desert: шөл
design: дизайн
desire: тілек
desk: үстел
dessert: десерт
diagram: сызба
difference: айырмашылық
dinner: кешкі ас
diploma: диплом
director: директор
discount: жеңілдік
discovery: жаңалық
dishes: ыдыс
dismay: үрей
dispute: дау
doctor: дәрігер
document: құжат
dog: ит
doll: қуыршақ
door: есік
doubt-noun: күмән
draft: алғашқы нұсқа
drawback: кемшілік
drawing: сурет
dress: көйлек
driver: жүргізуші
drought: құрғақшылық
drudgery: машақат
duty: міндет
eagle: бүркіт
ear: құлақ
economy: экономика
editor: редактор
egg: жұмыртқа
electricity: электр қуаты
elephant: піл
elevator: лифт
embassy: елшілік
employee: қызметкер
employer: жұмыс беруші
end: соң
ending: соңы
energy: қуат
engine: қозғалтқыш
engineer: инженер
english: ағылшын тілі
entrance: кіреберіс
envelope: конверт
environment: қоршаған орта
equipment: жабдық
evening: кеш
evidence: дәлел
exam: емтихан
exhibition: көрме
experience: тәжірибе
experiment: тәжірибе
expert: сарапшы
explanation: түсіндірме
explosion: жарылыс
extent: дәреже
extinction: жойылу
eye: көз
fabric: мата
face: бет
fact: шындық
factory: зауыт
fame: атақ
family: отбасы
farm: ферма
father: әке
fatigue: шаршау
fear: қорқыныш
fence: шарбақ
ferry: паром
festival: фестиваль
fever: қызу
field: егістік
figure-number: сан
figure-person: сұлба
final-match: финал
finger: саусақ
fire-blaze: өрт
firefighter: өрт сөндіруші
fireplace: камин
fish: балық
flattery: жағымпаздық
flavor: дәм
flaw: кемшілік
flight: рейс
flood: су тасқыны
flower: гүл
flute: флейта
fog: тұман
food: тамақ
food-additive: тағамдық қоспа
foot: аяқ
forecast: ауа райы болжамы
fossil: қазба қалдық
fountain: субұрқақ
friday: жұма
fridge: тоңазытқыш
friend: дос
friendship: достық
fruit: жеміс
frustration: реніш
frying-pan: таба
furniture: жиһаз
future: болашақ
gale: дауыл
gallery: галерея
garage: гараж
garden: бақ
gardener: бағбан
garlic: сарымсақ
gate: қақпа
gem: асыл тас
genius: данышпан
gift: сыйлық
glasses: көзілдірік
glove: қолғап
goalkeeper: қақпашы
goods: тауар
goose: қаз
gourmet: гурман
graduation: оқу бітіру
grass: шөп
grievance: наразылық
guest: қонақ
guidebook: жолкөрсеткіш кітап
guitar: гитара
gym: спортзал
habit: әдет
hand: қол
happiness: бақыт
harbor: айлақ
hat: қалпақ
head: бас
headline: тақырып
heart: жүрек
heating: жылу
hedge: бұта қоршау
helicopter: тікұшақ
helmet: шлем
help-noun: көмек
hero: бас кейіпкер
hero-brave: батыр
heroine: бас кейіпкер
highway: тас жол
hill: төбе
holiday: мереке
home: үй
honey: бал
hospital: аурухана
hostel: хостел
hotel: қонақүй
hour: сағат
house: үй
hunger: аштық
husband: күйеу
hypothesis: гипотеза
ice: мұз
ice-cream: балмұздақ
idea: идея
idiosyncrasy: оғаш қылық
illness: ауру
income: табыс
infection: инфекция
ingredient: ингредиент
inheritance: мұра
injustice: әділетсіздік
insect: жәндік
inside: іш
inspection: тексеру
instrument: аспап
insurance: сақтандыру
intention: ниет
interest-money: пайыз
intermediary: делдал
intuition: ішкі түйсік
investigation: тергеу
investor: инвестор
invoice: шот
iron: темір
island: арал
itinerary: бағыт
jacket: пиджак
jam: тосап
jargon: жаргон
jazz: джаз
job: жұмыс
job-interview: сұхбат
journalism: журналистика
journalist: журналист
journey: сапар
joy: қуаныш
judge-contest: қазы
judgment: пайым
juice: шырын
key: кілт
kind: түр
kitchen: асүй
kitten: марғау
knack: икем
knife: пышақ
laboratory: зертхана
lack-noun: тапшылық
ladder: саты
lake: көл
landlady: үй иесі
landlord: үй иесі
language: тіл
lap: тізе
laptop: ноутбук
lawyer: заңгер
leak-noun: су аққан жер
lease: жалдау шарты
lecture: дәріс
lesson: сабақ
letter: хат
lettuce: салат жапырағы
library: кітапхана
life: өмір
light: жарық
light-lamp: шам
lighting: жарық
likelihood: ықтималдық
list: тізім
loan: несие
logo: логотип
loss: жоғалу
luck: сәттілік
luggage: жүк
malfunction: ақау
malice: қаскөйлік
man: ер адам
manager: менеджер
manufacturer: өндіруші
manuscript: қолжазба
map: карта
marathon: марафон
mark: із
market: базар
marriage: неке
masterpiece: жауһар
material: материал
matter: мәселе
meadow: шалғын
meal: ас
meaning: мән
meat: ет
mechanic: механик
mechanism: механизм
medal: медаль
medication: дәрі
medicine: дәрі
meeting: жиналыс
melody: әуен
memory: жад
memory-recollection: естелік
menu: мәзір
merger: бірігу
merit: жақсы жақ
message: хабарлама
method: әдіс
methodology: әдістеме
microscope: микроскоп
middle: орта
midnight: түн ортасы
milk: сүт
mill: диірмен
millionaire: миллионер
mind: ақыл
minute: минут
mirror: айна
mistake: қате
misunderstanding: түсініспеушілік
mixture: қоспа
model-original: түптұлға
moment: сәт
monday: дүйсенбі
money: ақша
month: ай
moonlight: ай сәулесі
morning: таң
mother: ана
motorcycle: мотоцикл
mountain: тау
mountaineer: альпинист
mouse: тышқан
mouth: ауыз
movie: фильм
museum: мұражай
mushroom: саңырауқұлақ
music: музыка
musical-instrument: музыкалық аспап
mystery: құпия
name: ат
nap: мызғу
necessity: қажеттілік
necklace: алқа
neighbor: көрші
neighborhood: аудан
news: жаңалық
newspaper: газет
night: түн
noise: шу
noon: түс
north: солтүстік
nose: мұрын
nostalgia: сағыныш
note: тілхат
novel: роман
number: нөмір
nurse: мейіргер
object: зат
obligation: міндеттеме
ocean: мұхит
offer-noun: ұсыныс
office: кеңсе
old-age: кәрілік
older-brother: аға
olive: зәйтүн
onion: пияз
opinion: пікір
optimist: оптимист
option: нұсқа
orchard: жеміс бағы
orchestra: оркестр
origin: шығу тегі
outcome: нәтиже
outset: әу бас
outside: сырт
owl: үкі
package: сәлемдеме
page: бет
pain: ауырсыну
painting: картина
pan: таба
pancake: құймақ
panorama: көрініс
parasite: паразит
parent: ата-ана
park: саябақ
parrot: тотықұс
part: бөлік
participant: қатысушы
party: кеш
party-contract: тарап
passenger: жолаушы
passport: төлқұжат
past-noun: өткен
pasta: паста
path: соқпақ
patience: шыдам
patient: науқас
payment: төлем
peach: шабдалы
peanut: жержаңғақ
pear: алмұрт
peasant: шаруа
pedestrian: жаяу жүргінші
pencil: қарындаш
peninsula: түбек
pension: зейнетақы
people: адамдар
person: адам
pessimist: пессимист
pharmacy: дәріхана
philanthropist: меценат
phone: телефон
photo: фотосурет
piano: пианино
picnic: пикник
pie: бәліш
piece: тілім
pigeon: көгершін
pill: дәрі
pine-tree: қарағай
pineapple: ананас
pizza: пицца
place: жер
plan: жоспар
plane: ұшақ
planet: ғаламшар
plant: өсімдік
plastic: пластик
plate: тәрелке
platform: перрон
plumber: сантехник
plumbing: су құбыры
population: халық
porch: кіреберіс
portrait: бейне
possibility: мүмкіндік
postcard: ашықхат
posterity: келер ұрпақ
pot: кәстрөл
potato: картоп
precision: дәлдік
preconception: қасаң түсінік
predecessor: ізашар
presentation: презентация
price: баға
printer: принтер
prize: жүлде
problem: мәселе
procedure: рәсім
profession: мамандық
professional-noun: кәсіби маман
professor: профессор
profit: пайда
profitability: табыстылық
progress: жетістік
project: жоба
proof: дәлел
proposal: ұсыныс
proposition: ұсыныс
publisher: баспа
pumpkin: асқабақ
puppy: күшік
purpose: мақсат
qualm: күмән
queen: патшайым
question: сұрақ
radiator: батарея
rain: жаңбыр
rainbow: кемпірқосақ
raincoat: плащ
reader: оқырман
reason: себеп
reassurance: демеу
receipt: түбіртек
recipe: рецепт
recluse: саяқ адам
reconciliation: татуласу
refrigerator: тоңазытқыш
refund: ақшаны қайтару
region: аймақ
remark: сөз
remorse: өкініш
removal: жою
rent-noun: жалдау ақысы
repair-noun: жөндеу
report: есеп
reproach: кінә
requirement: талап
research: зерттеу
researcher: зерттеуші
resemblance: ұқсастық
reservation: бронь
resident: тұрғын
resilience: қайсарлық
resource: ресурс
restaurant: мейрамхана
restoration: қалпына келтіру
restroom: дәретхана
result: нәтиже
rice: күріш
rift: араздық
right-entitlement: құқық
ring: жүзік
risk: қауіп
river: өзен
road: жол
rock: тас
room: бөлме
roommate: бөлмелес
route: бағыт
routine: күн тәртібі
rug: кілем
rule: ереже
rumor: қауесет
runner: желаяқ
sacrifice: құрбандық
safety: қауіпсіздік
sailor: теңізші
salad: салат
salary: жалақы
sale: сату
salt: тұз
sample: үлгі
sandal: сандал
sandwich: сэндвич
sarcasm: кекесін
saturday: сенбі
sauce: тұздық
savings: жинаған ақша
scarf: мойынорағыш
schedule: кесте
scholarship: шәкіртақы
school: мектеп
science: ғылым
scientist: ғалым
scooter: скутер
screenplay: сценарий
seat: орын
second-time: секунд
seed: тұқым
seedling: көшет
seller: сатушы
seminar: семинар
sequel: жалғасы
service-transport: қатынас
setback: сәтсіздік
shame: ұят
share-stock: акция
shelf: сөре
shift: ауысым
ship: кеме
shirt: жейде
shoe: аяқ киім
shoelace: бәтеңке бауы
shower: душ
side: жақ
side-effect: жанама әсер
silence: тыныштық
silhouette: сұлба
simplicity: қарапайымдылық
situation: жағдай
sketch: эскиз
sketchbook: сурет дәптері
sleep-noun: ұйқы
slice: тілім
smell-noun: иіс
smile-noun: жымиыс
snail: ұлу
snowstorm: боран
soap: сабын
soccer: футбол
sofa: диван
soil: топырақ
solitude: жалғыздық
solution: шешім
son: ұл
song: ән
sorrow: қайғы
soul: жан
soup: сорпа
south: оңтүстік
souvenir: кәдесый
species: түр
specimen: үлгі
speech: сөз
spelling: емле
spice: дәмдеуіш
spider: өрмекші
spontaneity: тосындық
spoon: қасық
spoonful: бір қасық
spring: көктем
stain: дақ
staircase: баспалдақ
stairs: баспалдақ
stamina: төзімділік
star: жұлдыз
state: күй
station: вокзал
steel: болат
stew: бұқтырма
stomachache: іш ауруы
store: дүкен
storm: дауыл
story: әңгіме
stove: плита
stranger: бөтен адам
street: көше
strength: күш
stress: күйзеліс
strong-point: артықшылық
student: студент
studio: студия
study-noun: зерттеу
subordinate: бағынышты
subsidy: субсидия
subtitle: субтитр
suburb: қала маңы
success: жетістік
sugar: қант
suit: костюм
suitcase: чемодан
summer: жаз
summit: шың
sunday: жексенбі
sunrise: күннің шығуы
sunset: күннің батуы
supplier: жеткізуші
suspension: уақытша тоқтату
sweater: свитер
synopsis: қысқаша мазмұн
table: үстел
tactic: тәсіл
talent: дарын
task: тапсырма
taxi: такси
tea: шай
teacher: мұғалім
tear: көз жасы
technical-drawing: сызба
telescope: телескоп
temptation: азғыру
tenacity: табандылық
tenant: жалға алушы
tennis: теннис
terms: шарттар
terrace: терраса
terrain: жер бедері
theater: театр
theory: теория
thermometer: термометр
thesis: диплом жұмысы
thief: ұры
thing: нәрсе
thirst: шөл
ticket: билет
tide: теңіз суының толысуы
time: уақыт
time-occasion: рет
times-period: кез
timidity: жасқаншақтық
tomato: қызанақ
tone: сөйлеу мәнері
top: шың
tourist: турист
towel: сүлгі
town: қала
traffic: жол қозғалысы
traffic-light: бағдаршам
train: пойыз
tram: трамвай
traveler: жолаушы
tree: ағаш
trifle: болмашы нәрсе
trip: сапар
truck: жүк көлігі
trust-noun: сенім
truth: шындық
tuesday: сейсенбі
tulip: қызғалдақ
tunnel: туннель
umbrella: қолшатыр
university: университет
use-benefit: пайда
vaccine: вакцина
valley: аңғар
value: құндылық
van: фургон
vase: ваза
vegetable: көкөніс
vegetation: өсімдіктер
ventilation: желдету
verge: аз-ақ алды
vicinity: маң
village: ауыл
villager: ауыл тұрғыны
vinegar: сірке суы
violet: шегіргүл
violin: скрипка
virtuoso: виртуоз
visa: виза
visit-noun: келу
visitor: келуші
voice: дауыс
volcano: жанартау
volunteer: ерікті
wage: жалақы
wait-noun: күту
waiter: даяшы
walk-noun: серуен
wallet: әмиян
warning: ескерту
washing-machine: кір жуғыш машина
watch-noun: қол сағаты
water: су
waterfall: сарқырама
waterfront: жағалау
wave: толқын
way: тәсіл
way-route: жол
website: сайт
wedding: үйлену тойы
wedding-dress: қалыңдық көйлегі
weed: арамшөп
week: апта
whale: кит
wheat: бидай
wife: әйел
wildflower: дала гүлі
wind: жел
window: терезе
winner: жеңімпаз
winter: қыс
woman: әйел
wood: ағаш
word: сөз
work-noun: жұмыс
worker: жұмысшы
workshop: шеберхана
world: әлем
wound: жара
wrist: білек
writer: жазушы
yacht: яхта
year: жыл
yoga: йога
younger-sister: қарындас
youth: жастық шақ
zoology: зоология
able: қабілетті
absurd: қисынсыз
accustomed: үйренген
additional: қосымша
affordable: қолжетімді
afraid: қорыққан
aghast: шошыған
allergic: аллергиясы бар
alone: жалғыз
ancient: ежелгі
annual: жыл сайынғы
antique: көне
apprehensive: қобалжулы
arduous: ауыр
asleep: ұйықтап жатқан
astonished: аң-таң
austere: сұсты
averse: қарсы
bad: нашар
beautiful: әдемі
big: үлкен
black: қара
blue: көк
brave: батыл
bright: жарық
brown: қоңыр
bureaucratic: бюрократиялық
busy: қолы бос емес
callous: қатыгез
candid: ашық
certain: сенімді
cheap: арзан
chilly: салқын
clean: таза
clear: анық
close-adj: жақын
closed: жабық
coastal: теңіз жағасындағы
cognitive: танымдық
cold: суық
comfortable: жайлы
conciliatory: ымырашыл
conscientious: адал
contemporary: заманауи
contractual: шарттық
convenient: ыңғайлы
convinced: сенімді
correct: дұрыс
counterproductive: кері әсер ететін
cozy: жайлы
credible: нанымды
crowded: лық толы
curious: білуге құмар
cynical: циник
daily: күнделікті
dangerous: қауіпті
daunting: қиын
dear: қымбатты
delicious: дәмді
delighted: дән риза
demanding: талапшыл
dense: қалың
derelict: қаңыраған
detailed: егжей-тегжейлі
detrimental: зиянды
different: әртүрлі
difficult: қиын
disparaging: кемсітетін
distant: алыстағы
dry: құрғақ
durable: берік
easy: оңай
eccentric: қызық мінезді
elaborate: күрделі
elated: шаттанған
elderly: қарт
elegant: сәнді
embarrassed: ұялған
eminent: көрнекті
empty: бос
energetic: ширақ
enormous: дәу
entitled: құқылы
ephemeral: өткінші
ethical: әдепке сай
exhausted: қалжыраған
exhausting: ауыр
expensive: қымбат
experienced: тәжірибелі
extra: қосымша
fake: жасанды
familiar: таныс
famous: атақты
fascinating: қызықты
faulty: ақаулы
favorite: сүйікті
ferocious: долы
financial: қаржылық
fine-acceptable: жарайды
first: бірінші
fixed: тұрақты
flexible: икемді
forgetful: ұмытшақ
forlorn: мұңлы
formal: ресми
former-first: алғашқысы
formidable: қомақты
free-of-charge: тегін
fresh: балғын
fried: қуырылған
full: толы
furious: ашулы
future-adj: болашақ
generous: жомарт
gentle: жұмсақ
genuine: шынайы
glad: қуанышты
gloomy: көңілсіз
good: жақсы
great-degree: зор
green: жасыл
haphazard: жүйесіз
happy: бақытты
harmless: зиянсыз
haughty: тәкаппар
heavy: ауыр
heavy-intense: қатты
helpful: пайдалы
heroic: ержүрек
high: жоғары
horrible: сұмдық
hostile: жау ниетті
hot: ыстық
huge: орасан
human: адами
hungry: аш
icy: мұздай
immense: шексіз
impeccable: мінсіз
imperceptible: байқалмайтын
impossible: мүмкін емес
independent: тәуелсіз
indignant: ызалы
inexcusable: кешірілмес
infallible: мүлтіксіз
ingenious: тапқыр
inscrutable: жұмбақ
insensitive: орынсыз
insightful: терең
ironic: күлкілі
isolated: оқшау
knowledgeable: білімді
large: ірі
last: соңғы
last-previous: өткен
lasting: баянды
late: кешіккен
latter: соңғысы
lazy: жалқау
likely: ықтимал
limitless: шексіз
local: жергілікті
lonely: жалғызсыраған
long: ұзақ
lost: адасқан
loud: қатты
low: төмен
ludicrous: күлкілі
lyrical: лирикалық
magnanimous: кеңпейіл
magnificent: тамаша
main: негізгі
married: үйленген
meager: мардымсыз
medieval: ортағасырлық
melancholy: мұңды
meteorological: метеорологиялық
methodical: жүйелі
meticulous: тыңғылықты
mild: жеңіл
mistaken: қателескен
modern: заманауи
modest-small: шағын
monotonous: бірсарынды
monthly: ай сайынғы
naive: аңғал
narrow: тар
near-adj: жақын
necessary: қажет
negligible: болмашы
new: жаңа
next: келесі
nice: жақсы
noisy: шулы
numb: ұйыған
obliged: міндетті
offended: ренжіген
old: ескі
only-adj: жалғыз
optimistic: үмітті
opulent: салтанатты
orange-color: қызғылт сары
ornate: оюлы
outmoded: ескірген
painstaking: тынымсыз
paramount: ең маңызды
perceptive: аңғарымпаз
perfect: мінсіз
phenomenal: керемет
plain: қарапайым
plausible: шындыққа жанасымды
pleasant: жағымды
poisonous: улы
popular: танымал
possible: мүмкін
precious: қымбат
prestigious: беделді
profound: терең
prohibitive: удай қымбат
prone: бейім
proud: мақтанатын
public: ашық
punctual: уақытқа ұқыпты
quiet: тыныш
rare: сирек
raw: шикі
ready: дайын
realistic: шынайы
reasonable: қолайлы
red: қызыл
refreshing: сергітетін
regular: тұрақты
reliable: сенімді
relieved: жеңілдеген
remarkable: таңғаларлық
resounding: ду
retired: зейнеткер
rickety: қиқы-жиқы
right-person: дұрыс
rural: ауылдық
safe: қауіпсіз
salty: тұзды
same: бірдей
sarcastic: кекесінді
satisfied: риза
scared: қорыққан
second: екінші
sedentary: отырып істейтін
sensible: парасатты
sentimental: сезімге толы
serious: елеулі
sharp: өткір
short: қысқа
sick: ауру
small: кішкентай
smooth: біркелкі
soft: жұмсақ
solar: күн
sole: жалғыз
solitary: жалғыз
spacious: кең
spare: қосалқы
special: ерекше
spicy: ащы
spontaneous: тосын
steep: тік
still-motionless: қимылсыз
strange: біртүрлі
stray: қаңғыбас
stressful: жүйкеге салмақ салатын
strict: қатал
stringent: қатаң
structural: құрылымдық
stuffy: қапырық
suburban: қала шетіндегі
superficial: үстірт
superfluous: артық
surprised: таңғалған
tacit: үнсіз
tactful: сыпайы
talented: дарынды
tall: ұзын бойлы
technical: техникалық
tedious: жалықтыратын
third: үшінші
thoughtful: қамқор
timid: ұялшақ
tiny: титтей
tired: шаршаған
touched: тебіренген
tranquil: тыныш
treacherous: қатерлі
true: рас
unable: шамасы жоқ
unaware: бейхабар
uncanny: таңғаларлық
unemployed: жұмыссыз
unequivocal: күмәнсіз
unexpected: күтпеген
unlikely: екіталай
unnerving: үрейлі
unusual: әдеттен тыс
upset: ренжулі
urban: қалалық
urgent: шұғыл
useful: пайдалы
useless: түкке тұрғысыз
warm: жылы
wary: сақ
wealthy: бай
well-paid: жалақысы жоғары
white: ақ
whole: бүкіл
wild: жабайы
wise: дана
wooden: ағаш
worth: тұрарлық
young: жас
abroad: шетелде
admittedly: рас
again: қайта
ahead: алға
all-the-more: одан сайын
almost: дерлік
already: әлдеқашан
always: әрқашан
anyway: бәрібір
at-first: басында
at-least: кемінде
at-that-time: ол кезде
away: әрі
back: кері
barely: әрең
beforehand: алдын ала
bravely: батыл
by-mistake: қателесіп
calmly: сабырмен
carefully: абайлап
clearly: анық
completely: мүлде
confidently: сенімді
constantly: тынбай
correctly: дұрыс
desperately: қатты
differently: басқаша
diligently: ыждағатпен
earlier: бұрын
early: ерте
easily: оңай
enormously: әбден
entirely: толық
eventually: ақыры
ever: бұрын-соңды
everywhere: барлық жерде
exactly: дәл
far: алыс
fiercely: жанталаса
finally: ақыры
first-adv: алдымен
first-time: алғаш рет
fluently: еркін
for-free: тегін
formerly: бұрын
frankly: шынымды айтсам
generally: көбіне
generously: жомарттықпен
gently: ақырын
gladly: қуана-қуана
happily: рақаттанып
hard-adv: тырысып
hardly: әрең
hardly-ironic: деу қиын
heavily: қатты
here: осында
high-adv: биікте
hysterically: жанұшыра
immediately: дереу
in-detail: егжей-тегжейлі
in-person: өзі келіп
incidentally: айтпақшы
indefinitely: белгісіз мерзімге
inside-adv: іште
instinctively: ойланбастан
irrevocably: біржола
just: жаңа ғана
last-night: кеше түнде
late-adv: кеш
later: кейін
legally: заңды түрде
long-ago: баяғыда
long-time: ұзақ
loudly: қатты
necessarily: міндетті түрде
nervously: қобалжып
never: ешқашан
nevertheless: сонда да
normally: әдетте
notoriously: бәріне мәлім
now: қазір
of-course: әрине
often: жиі
on-reflection: ойлап қарасам
on-time: уақытында
once: бір рет
once-formerly: бір кезде
one-day: бір күні
online: онлайн
outdoors: ашық аспан астында
outside-adv: сыртта
overnight: бір түнде
patiently: шыдаммен
perhaps: бәлкім
precisely: дәл
probably: сірә
proudly: мақтанышпен
quickly: тез
quietly: ақырын
quite-possibly: әбден мүмкін
rarely: сирек
rather: біршама
really: шынымен
reluctantly: амалсыз
respectively: тиісінше
right-direction: оңға
secretly: жасырын
seldom: сирек
significantly: едәуір
silently: үнсіз
simply: жай ғана
slightly: сәл
slowly: баяу
smugly: масаттана
sometimes: кейде
somewhat: біршама
soon: көп ұзамай
still: әлі
substantially: айтарлықтай
suddenly: кенет
sufficiently: жеткілікті
surreptitiously: жасырын
terribly: сұмдық
there: сонда
today: бүгін
together: бірге
tomorrow: ертең
tonight: бүгін кешке
twice: екі рет
unfortunately: өкінішке қарай
unusually: әдеттен тыс
upstairs: жоғарғы қабатта
usually: әдетте
warmly: шын жүректен
well: жақсы
wholly: мүлде
wistfully: мұңая
yesterday: кеше
yet: әлі
