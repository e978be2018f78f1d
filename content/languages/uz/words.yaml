mia: Mia
ms-novak: Novak xonim
nina: Nina
sara: Sara
leo: Leo
mr-silva: janob Silva
omar: Omar
tom: Tom
cairo: Qohira
canada: Kanada
india: Hindiston
paris: Parij
tokyo: Tokio
a-few: bir nechta
a-little: ozgina
about: haqida
about-to: -ay deb turmoq
across: boʻylab
after: keyin
against: qarshi
ago: oldin
all: barcha
along: boʻylab
also: ham
although: -sa ham
among: orasida
and: va
any: har qanday
anyone: biror kishi
anything: biror narsa
anything-but: aslo
around: atrofida
as: kabi
as-if: goʻyo
as-long-as: -sa boʻlgani
as-soon-as: -ishi bilan
at: -da
because: chunki
because-of: tufayli
before: oldin
behind: orqasida
between: orasida
both: ikkalasi
but: lekin
but-rather: balki
by: tomonidan
congratulations: tabriklayman
despite: qaramay
down: pastga
during: paytida
each-other: bir-biri
eight: sakkiz
either: yo
enough: yetarli
even: hatto
even-if: -sa ham
every: har
everyone: hamma
everything: hamma narsa
excuse-me: kechirasiz
far-from: aslo emas
few: kam
five: besh
for: uchun
for-duration: davomida
forty: qirq
four: toʻrt
from: -dan
he: u
her: uning
his: uning
how: qanday
how-long: qancha vaqt
how-many: nechta
how-much: qancha
however: biroq
i: men
if: agar
in: -da
in-accordance-with: muvofiq
in-case: har ehtimolga qarshi
in-front: oldida
in-terms-of: jihatidan
in-view-of: inobatga olib
instead-of: oʻrniga
into: ichiga
it: u
its: uning
judging-by: qaraganda
just-as: xuddi
least: eng kam
less: kamroq
let-alone: u yoqda tursin
like-similar: kabi
little-amount: oz
many: koʻp
million: million
more: koʻproq
most: eng
much: koʻp
my: mening
near: yaqinida
neither: na
next-to: yonida
nine: toʻqqiz
no: yoʻq
no-matter: qatʼi nazar
no-sooner: -ishi bilanoq
nobody: hech kim
none: yoʻq
nor: na
not: emas
nothing: hech narsa
oclock: soat
of: -ning
on: ustida
on-condition-that: sharti bilan
one: bir
one-general: odam
only: faqat
or: yoki
other: boshqa
otherwise: aks holda
our: bizning
out: tashqariga
outside-of: tashqarisida
over: tepasida
owing-to: sababli
own: oʻz
please: iltimos
plenty: moʻl
provided-that: sharti bilan
self: oʻzi
several: bir necha
she: u
since: beri
six: olti
so: shuning uchun
so-degree: shunchalik
so-that: uchun
some: biroz
someone: kimdir
something: nimadir
sorry: kechirasiz
such: shunday
ten: oʻn
than: -dan koʻra
thank-you: rahmat
that: oʻsha
that-clause: deb
their: ularning
then: keyin
they: ular
thirty: oʻttiz
this: bu
three: uch
through: orqali
throughout: boʻyi
thus: shu tariqa
to: -ga
too: haddan tashqari
toward: tomon
twelve: oʻn ikki
twenty: yigirma
two: ikki
under: tagida
unless: -masa
until: -guncha
up: yuqoriga
very: juda
we: biz
what: nima
whatever: nima boʻlsa ham
when: qachon
when-link: -ganda
where: qayerda
where-from: qayerdan
where-link: -gan joyda
where-to: qayerga
whereas: esa
wherever: qayerda boʻlsa ham
whether: -mi, yoʻqmi
which: qaysi
whichever: qaysi boʻlsa ham
while: -yotganda
who: kim
whoever: kim boʻlsa ham
whose: kimning
whose-link: uning
why: nega
with: bilan
with-all-due-respect: aybga buyurmaysiz-u
with-regard-to: yuzasidan
within: ichida
without: -siz
yes: ha
you: sen, siz
you-plural: sizlar
your: sening, sizning
abhor: nafratlanmoq
accept: qabul qilmoq
accrue: hisoblanmoq
act: ish tutmoq
add: qoʻshmoq
adhere: rioya qilmoq
admire: qoyil qolmoq
admit: tan olmoq
adore: jonidan sevmoq
affect: taʼsir qilmoq
afford: qurbi yetmoq
agree-consent: rozi boʻlmoq
alleviate: yengillashtirmoq
allot: ajratmoq
analyze: tahlil qilmoq
announce: eʼlon qilmoq
answer: javob bermoq
apologize: kechirim soʻramoq
appear: paydo boʻlmoq
appreciate: qadrlamoq
argue: janjallashmoq
arise: yuzaga kelmoq
arrest: hibsga olmoq
arrive: yetib kelmoq
ask: soʻramoq
ask-for: soʻramoq
ask-request: iltimos qilmoq
attack: hujum qilmoq
attend: qatnashmoq
attract: jalb qilmoq
automate: avtomatlashtirmoq
avoid: saqlanmoq
babysit: bolaga qaramoq
bake: pishirmoq
bark: vovullamoq
be: boʻlmoq
become: boʻlmoq
beg: yalinmoq
begin: boshlamoq
believe: ishonmoq
belong: tegishli boʻlmoq
bequeath: vasiyat qilmoq
blame: ayblamoq
blow: esmoq
boil: qaynamoq
book-verb: band qilmoq
borrow: olib turmoq
break-down: buzilmoq
break-intransitive: sinmoq
bring: olib kelmoq
brood: oʻylab siqilmoq
build: qurmoq
burn: kuydirmoq
burn-intransitive: kuymoq
buy: sotib olmoq
call: qoʻngʻiroq qilmoq
call-name: atamoq
calm-verb: tinchlantirmoq
can: -a olmoq
cancel: bekor qilmoq
carry: koʻtarmoq
catch: tutmoq
catch-fire: yonib ketmoq
catch-transport: ulgurmoq
cause: sabab boʻlmoq
celebrate: nishonlamoq
change: oʻzgartirmoq
change-intransitive: oʻzgarmoq
change-mind: fikridan qaytmoq
charge-battery: quvvatlamoq
cheat-swindle: chuv tushirmoq
check: tekshirmoq
chew: chaynamoq
choose: tanlamoq
chop: toʻgʻramoq
clap: qarsak chalmoq
clean-verb: tozalamoq
clear-disperse: tarqamoq
climb: chiqmoq
close: yopmoq
clutch: changallamoq
collaborate: hamkorlik qilmoq
collect: yigʻmoq
collide: toʻqnashmoq
come: kelmoq
commute: ishga qatnamoq
compare: solishtirmoq
complain: shikoyat qilmoq
complicate: murakkablashtirmoq
comply: rioya qilmoq
concede: tan olmoq
concentrate: diqqatni jamlamoq
conclude: xulosa qilmoq
condone: maʼqullamoq
confess: iqror boʻlmoq
confide: sir aytmoq
confirm: tasdiqlamoq
confuse-mix-up: adashtirmoq
consider: oʻylab koʻrmoq
consider-regard: hisoblamoq
consult: maslahatlashmoq
contain: oʻz ichiga olmoq
continue: davom etmoq
cook: pishirmoq
cooperate: hamkorlik qilmoq
cost: turmoq
cough: yoʻtalmoq
crawl: oʻrmalamoq
create: yaratmoq
creep: pisib yurmoq
criticize: tanqid qilmoq
cross: kesib oʻtmoq
cry: yigʻlamoq
cut: kesmoq
damage-verb: shikast yetkazmoq
dance: raqsga tushmoq
daydream: xayol surmoq
deceive: aldamoq
decide: qaror qilmoq
decline: rad etmoq
decorate: bezamoq
deliver: yetkazib bermoq
demand: talab qilmoq
demolish: buzmoq
depend: bogʻliq boʻlmoq
deprive: mahrum qilmoq
descend: tushmoq
describe: tasvirlamoq
design-verb: loyihalashtirmoq
destroy: vayron qilmoq
die: vafot etmoq
diminish: kamaymoq
dine: ovqatlanmoq
disappear: gʻoyib boʻlmoq
discover: topmoq
discuss: muhokama qilmoq
disperse: tarqalmoq
do: qilmoq
donate: xayriya qilmoq
draw: chizmoq
drink: ichmoq
drive: haydamoq
drown: choʻkmoq
dye: boʻyamoq
eat: yemoq
ebb: qaytmoq
echo-verb: aks sado bermoq
edit: tahrir qilmoq
emulate: oʻrnak olmoq
end-verb: tugamoq
enter: kirmoq
estimate: chamalamoq
evoke: uygʻotmoq
exaggerate: boʻrttirmoq
examine: koʻzdan kechirmoq
excuse-verb: oqlamoq
exist: bor
exit: chiqmoq
expect: kutmoq
expire: muddati tugamoq
explain: tushuntirmoq
express: bildirmoq
fabricate: toʻqib chiqarmoq
fail: muvaffaqiyatsizlikka uchramoq
fail-to: bajarmaslik
fall: yiqilmoq
fall-asleep: uxlab qolmoq
fear-verb: qoʻrqmoq
feed: ovqat bermoq
feel: his qilmoq
feign: oʻzini solmoq
fight: urishmoq
finance-verb: moliyalashtirmoq
find: topmoq
finish: tugatmoq
finish-rank: oʻrin olmoq
fish-verb: baliq ovlamoq
fit: toʻgʻri kelmoq
fix: tuzatmoq
flatter: xushomad qilmoq
flicker: lipillamoq
flourish: gullab-yashnamoq
fluctuate: oʻzgarib turmoq
fly: uchmoq
follow: ergashmoq
follow-advice: amal qilmoq
follow-logically: kelib chiqmoq
forfeit: mahrum boʻlmoq
forget: unutmoq
forgive: kechirmoq
formulate: ifodalamoq
frown: qovoq solmoq
fry: qovurmoq
fulfill: bajarmoq
gasp: nafasi ichiga tushmoq
gather: yigʻilmoq
gaze: termilmoq
get: olmoq
giggle: qiqirlamoq
give: bermoq
gnaw: kemirmoq
go: bormoq
go-out: chiqib ketmoq
go-shopping: xaridga bormoq
grab: ushlab olmoq
grow: oʻsmoq
grow-up: ulgʻaymoq
grumble: toʻngʻillamoq
haggle: savdolashmoq
hand-out: tarqatmoq
hand-verb: uzatmoq
hang: osmoq
happen: yuz bermoq
harm-verb: zarar yetkazmoq
hate: yomon koʻrmoq
have: ega boʻlmoq
hear: eshitmoq
help: yordam bermoq
herald: darak bermoq
hesitate: ikkilanmoq
hinder: xalaqit bermoq
hire: ishga olmoq
hit: urmoq
hold: ushlamoq
hold-event: oʻtkazmoq
honk: signal chalmoq
huddle: gʻuj boʻlmoq
hug: quchoqlamoq
hunt: ov qilmoq
hurt-injure: shikastlamoq
identify: aniqlamoq
ignore: eʼtiborsiz qoldirmoq
include: oʻz ichiga olmoq
influence-verb: taʼsir koʻrsatmoq
inherit: meros qilib olmoq
insist: turib olmoq
inspire: ilhomlantirmoq
interrupt: gapini boʻlmoq
interview-verb: intervyu olmoq
invite: taklif qilmoq
iron-verb: dazmollamoq
itch: qichimoq
keep: saqlab qolmoq
keep-store: saqlamoq
kiss: oʻpmoq
knit: toʻqimoq
know: bilmoq
know-person: tanimoq
lack: yetishmaslik
lament: nolimoq
land-verb: qoʻnmoq
last-verb: davom etmoq
laugh: kulmoq
lead-to: olib kelmoq
learn: oʻrganmoq
leave: ketmoq
leave-behind: qoldirmoq
leave-in-state: qoldirmoq
lend: berib turmoq
let: ruxsat bermoq
lie: yotmoq
like: yoqmoq
listen: tinglamoq
live: yashamoq
lock: qulflamoq
look: qaramoq
look-for: qidirmoq
look-seem: koʻrinmoq
lose: yoʻqotmoq
lose-game: yutqazmoq
love: yaxshi koʻrmoq
maintain: soz holda saqlamoq
make: qilmoq
manage: uddalamoq
march-verb: saf tortib yurmoq
may: mumkin
may-allowed: mumkin
mean: anglatmoq
measure: oʻlchamoq
mediate: vositachilik qilmoq
meet: uchrashmoq
meet-satisfy: javob bermoq
melt: erimoq
mention: tilga olmoq
misplace: yoʻqotib qoʻymoq
miss: kechikmoq
miss-event: oʻtkazib yubormoq
misunderstand: notoʻgʻri tushunmoq
move: qimirlamoq
multiply: koʻpaymoq
must: kerak
must-deduction: -sa kerak
need: kerak
neglect: qarovsiz qoldirmoq
nod: bosh irgʻamoq
notice: payqamoq
obey: boʻysunmoq
offend: ranjitmoq
offer: taklif qilmoq
open: ochmoq
order: buyurtma qilmoq
outweigh: ustun kelmoq
overestimate: ortiqcha baholamoq
oversee: nazorat qilmoq
own-verb: egalik qilmoq
pack: yigʻishtirmoq
paint: boʻyamoq
pass: oʻtmoq
pass-exam: oʻtmoq
pay: toʻlamoq
peel: archmoq
perch: qoʻnmoq
pin-verb: qadamoq
plan-verb: rejalashtirmoq
play: oʻynamoq
play-music: chalmoq
plummet: keskin tushmoq
plunge: shoʻngʻimoq
portray: tasvirlamoq
postpone: keyinga qoldirmoq
pounce: tashlanmoq
pound-beat: dukillamoq
practice-verb: mashq qilmoq
praise: maqtamoq
prefer: afzal koʻrmoq
prepare: tayyorlamoq
press: bosmoq
print: chop etmoq
prolong: choʻzmoq
promise: vaʼda bermoq
pronounce: talaffuz qilmoq
protect: himoya qilmoq
prove: isbotlamoq
provoke: keltirib chiqarmoq
publish: nashr qilmoq
pull: tortmoq
push: itarmoq
put: qoʻymoq
rain-verb: yomgʻir yogʻmoq
raise: koʻtarmoq
raise-question: savol tugʻdirmoq
reach: yetib bormoq
read: oʻqimoq
realize: anglamoq
reassure: xotirjam qilmoq
rebuild: qayta qurmoq
rebuke: koyimoq
receive: olmoq
recognize: tanimoq
recommend: tavsiya qilmoq
reduce: kamaytirmoq
refund-verb: pulni qaytarmoq
refuse: bosh tortmoq
register: roʻyxatdan oʻtmoq
regret: afsuslanmoq
reject: rad etmoq
relax: dam olmoq
rely: tayanmoq
remain: qolmoq
remember: eslamoq
reminisce: xotirlamoq
remove: olib tashlamoq
renew: yangilamoq
renovate: taʼmirlamoq
rent-verb: ijaraga olmoq
repair: tuzatmoq
repay: qaytarmoq
reply: javob yozmoq
report-verb: xabar bermoq
require: talab qilmoq
rescue: qutqarmoq
resent: ogʻrinmoq
resign: ishdan boʻshamoq
respect-verb: hurmat qilmoq
respond: javob qaytarmoq
return: qaytmoq
revise: qayta koʻrib chiqmoq
ring-verb: jiringlamoq
rise: koʻtarilmoq
rub: ishqalamoq
ruin: ishdan chiqarmoq
rumble: gumburlamoq
run: yugurmoq
run-away: qochib ketmoq
rush-in: otilib kirmoq
rustle: shitirlamoq
sacrifice-verb: qurbon qilmoq
sail: suzmoq
save: qutqarmoq
save-economize: tejamoq
save-money: pul yigʻmoq
say: aytmoq
scrutinize: sinchiklab tekshirmoq
search: izlamoq
search-through: titkilamoq
see: koʻrmoq
seem: koʻrinmoq
sell: sotmoq
send: yubormoq
serve: dasturxonga tortmoq
set-clock: toʻgʻrilamoq
share: baham koʻrmoq
shave: soqol olmoq
shimmer: jimirlamoq
should: kerak
shout: baqirmoq
show: koʻrsatmoq
shrink: kichraymoq
sigh: xoʻrsinmoq
sign: imzolamoq
sing: qoʻshiq aytmoq
singe: kuydirib olmoq
sink-verb: choʻkmoq
sit: oʻtirmoq
sit-down: oʻtirmoq
skew: buzib koʻrsatmoq
sleep: uxlamoq
smell: hid taratmoq
smile: jilmaymoq
snore: xurrak otmoq
solve: hal qilmoq
sound-verb: eshitilmoq
speak: gapirmoq
speculate: taxmin qilmoq
spend: sarflamoq
spend-time: oʻtkazmoq
sprout: unib chiqmoq
squander: sovurmoq
stand: turmoq
stand-up: oʻrnidan turmoq
stare: tikilmoq
start: boshlamoq
stay: qolmoq
steal: oʻgʻirlamoq
step-verb: bosib olmoq
stipulate: belgilamoq
stir: aralashtirmoq
stop: toʻxtamoq
stop-doing: bas qilmoq
study: oʻqimoq
submit: topshirmoq
subsidize: subsidiyalamoq
substantiate: asoslamoq
succeed: muvaffaqiyat qozonmoq
succumb: berilmoq
suffer: aziyat chekmoq
suffice: yetmoq
suggest: tavsiya qilmoq
support: qoʻllab-quvvatlamoq
survive: omon qolmoq
suspect: gumon qilmoq
swap: almashmoq
sweep: supurmoq
swim: suzmoq
take: olmoq
take-medicine: ichmoq
take-out: chiqarmoq
take-part: ishtirok etmoq
take-somewhere: olib bormoq
take-time: vaqt olmoq
take-transport: minmoq
talk: gaplashmoq
taste-verb: tatib koʻrmoq
teach: oʻrgatmoq
teem: gʻujgʻon oʻynamoq
tell: aytmoq
tell-instruct: buyurmoq
tend: moyil boʻlmoq
test-verb: sinamoq
thank: rahmat aytmoq
think: oʻylamoq
throw: otmoq
tidy-verb: yigʻishtirmoq
tie: bogʻlamoq
touch: tegmoq
translate: tarjima qilmoq
travel: sayohat qilmoq
treat-medically: davolamoq
trust: ishonmoq
try: urinmoq
try-on: kiyib koʻrmoq
turn: burilmoq
turn-back: ortga qaytmoq
turn-off: oʻchirmoq
turn-out: boʻlib chiqmoq
underestimate: past baholamoq
understand: tushunmoq
unpack: boʻshatmoq
unplug: tokdan uzmoq
unravel: yechmoq
update: yangilamoq
use: foydalanmoq
value-verb: qadrlamoq
vanish: gʻoyib boʻlmoq
vindicate: oqlamoq
visit: borib koʻrmoq
wait: kutmoq
wake-up: uygʻonmoq
walk: piyoda bormoq
want: xohlamoq
warn: ogohlantirmoq
wash: yuvmoq
waste: isrof qilmoq
watch: tomosha qilmoq
weaken: zaiflashtirmoq
wear: kiymoq
whisper: pichirlamoq
win: yutmoq
wish: orzu qilmoq
withdraw: chiqib ketmoq
wonder: qiziqmoq
work: ishlamoq
work-function: ishlamoq
worry: xavotir olmoq
worry-someone: xavotirga solmoq
write: yozmoq
yawn: esnamoq
ability: qobiliyat
accident: avariya
accountant: hisobchi
accuracy: aniqlik
address: manzil
admirer: oshiq
advantage: afzallik
advertising: reklama
advice: maslahat
afternoon: tushdan keyin
agility: chaqqonlik
agreement: kelishuv
airline: aviakompaniya
airport: aeroport
alarm-clock: budilnik
amateur: havaskor
amazement: hayrat
amount: miqdor
animal: hayvon
ankle: toʻpiq
annex: qoʻshimcha bino
anniversary: yillik
anonymity: anonimlik
answer-noun: javob
anthology: antologiya
anthropology: antropologiya
apartment: kvartira
apology: uzr
applause: qarsak
apple: olma
appliance: maishiy jihoz
applicant: ariza beruvchi
application: ariza
appointment: qabul
apprentice: shogird
apprenticeship: shogirdlik
april: aprel
aptitude: layoqat
architect: meʼmor
architecture: meʼmorchilik
area: hudud
argument-quarrel: janjal
armchair: kreslo
army: qoʻshin
article: maqola
artifact: qadimiy buyum
artist: rassom
assistant: yordamchi
attention: eʼtibor
audience: tomoshabinlar
authenticity: haqiqiylik
author: muallif
back-body: bel
backpack: ryukzak
backup: zaxira nusxa
bag: sumka
baker: novvoy
bakery: novvoyxona
balcony: balkon
bank: bank
banker: bankir
basement: yertoʻla
basket: savat
bathroom: hammom
beach: plyaj
beard: soqol
bed: karavot
bedroom: yotoqxona
bee: asalari
beginner: boshlovchi
beginning: boshlanish
behavior: xatti-harakat
bell: qoʻngʻiroq
belongings: buyumlar
bench: oʻrindiq
beneficiary: merosxoʻr
bestseller: bestseller
bicycle: velosiped
bill: hisob
biodiversity: biologik xilma-xillik
biology: biologiya
birthday: tugʻilgan kun
blanket: adyol
blister: qavariq
boat: qayiq
body: tana
bone: suyak
book: kitob
booking: bron
border: chegara
boss: boshliq
bottle: shisha
bottom: tub
bouquet: guldasta
bowl: kosa
box: quti
bracelet: bilaguzuk
branch: shox
bread: non
breakfast: nonushta
brevity: qisqalik
bribe: pora
bridge: koʻprik
brochure: buklet
budget: budjet
building: bino
burglar: oʻgʻri
bus: avtobus
butter: sariyogʻ
button: tugma
buyer: xaridor
cabbage: karam
cable: kabel
cafe: kafe
cake: tort
calamity: falokat
calculation: hisob-kitob
campaign: kampaniya
candidate: nomzod
candle: sham
canoe: kanoe
car: mashina
carpenter: duradgor
carrot: sabzi
case: holat
castle: qalʼa
cat: mushuk
cave: gʻor
ceiling: shift
celebrity: mashhur odam
cellar: yertoʻla
cello: violonchel
century: asr
chair: stul
change-noun: oʻzgarish
chapter: bob
character-story: personaj
cheese: pishloq
cherry: gilos
chess: shaxmat
child: bola
chimney: moʻri
chocolate: shokolad
circle: doira
claim-noun: daʼvo
classroom: sinfxona
client: mijoz
climate: iqlim
clinic: klinika
clock: soat
closet: shkaf
closing-time: yopilish vaqti
coal: koʻmir
coast: sohil
coat: palto
coffee: qahva
cold-noun: sovuq
collaboration: hamkorlik
collapse-noun: inqiroz
colleague: hamkasb
collection: toʻplam
color: rang
commodity: tovar
communication: muloqot
community: jamoa
companionship: hamrohlik
company: kompaniya
compensation: tovon puli
competition: musobaqa
complaint: shikoyat
concern: tashvish
concert: konsert
conductor: dirijyor
conference: konferensiya
conference-room: majlislar zali
confidence: ishonch
conjecture: taxmin
consternation: sarosima
constraint: cheklov
consultation: maslahatlashuv
contest: tanlov
contract: shartnoma
contractor: pudratchi
cook-noun: oshpaz
cookie: pechenye
cooking: pazandalik
copy: nusxa
copy-imitation: nusxa
corner: muyulish
corporation: korporatsiya
correlation: bogʻliqlik
cost-noun: xarajat
cottage: dala hovli
counsel: nasihat
country: mamlakat
countryside: qishloq
course-direction: yoʻnalish
criterion: mezon
critic: tanqidchi
criticism: tanqid
crowd: olomon
crumb: ushoq
cup: piyola
curator: kurator
current-water: oqim
curtain: parda
customer: mijoz
cyclist: velosipedchi
damage: zarar
data: maʼlumotlar
date: sana
daughter: qiz
dawn: tong
day: kun
daytime: kunduz
debt: qarz
decade: oʻn yil
deceit: aldov
decision: qaror
degree: daraja
delay: kechikish
delivery: yetkazib berish
demolition: buzish
dentist: tish shifokori
deposit: zakalat
derision: masxara
desert: choʻl
design: dizayn
desire: istak
desk: ish stoli
dessert: shirinlik
diagram: sxema
difference: farq
dinner: kechki ovqat
diploma: diplom
director: direktor
discount: chegirma
discovery: kashfiyot
dishes: idish-tovoq
dismay: taassuf
dispute: nizo
doctor: shifokor
document: hujjat
dog: it
doll: qoʻgʻirchoq
door: eshik
doubt-noun: shubha
draft: qoralama
drawback: kamchilik
drawing: rasm
dress: koʻylak
driver: haydovchi
drought: qurgʻoqchilik
drudgery: qora mehnat
duty: burch
eagle: burgut
ear: quloq
economy: iqtisodiyot
editor: muharrir
egg: tuxum
electricity: elektr
elephant: fil
elevator: lift
embassy: elchixona
employee: xodim
employer: ish beruvchi
end: oxir
ending: yakun
energy: quvvat
engine: dvigatel
engineer: muhandis
english: ingliz tili
entrance: kiraverish
envelope: konvert
environment: atrof-muhit
equipment: uskuna
evening: oqshom
evidence: dalil
exam: imtihon
exhibition: koʻrgazma
experience: tajriba
experiment: tajriba
expert: mutaxassis
explanation: izoh
explosion: portlash
extent: daraja
extinction: qirilib ketish
eye: koʻz
fabric: mato
face: yuz
fact: fakt
factory: zavod
fame: shuhrat
family: oila
farm: ferma
father: ota
fatigue: charchoq
fear: qoʻrquv
fence: panjara
ferry: parom
festival: festival
fever: isitma
field: dala
figure-number: raqam
figure-person: sharpa
final-match: final
finger: barmoq
fire-blaze: yongʻin
firefighter: oʻt oʻchiruvchi
fireplace: kamin
fish: baliq
flattery: xushomad
flavor: taʼm
flaw: nuqson
flight: reys
flood: toshqin
flower: gul
flute: fleyta
fog: tuman
food: ovqat
food-additive: oziq-ovqat qoʻshimchasi
foot: oyoq
forecast: ob-havo maʼlumoti
fossil: qazilma qoldiq
fountain: favvora
friday: juma
fridge: muzlatkich
friend: doʻst
friendship: doʻstlik
fruit: meva
frustration: alam
frying-pan: tova
furniture: mebel
future: kelajak
gale: dovul
gallery: galereya
garage: garaj
garden: bogʻ
gardener: bogʻbon
garlic: sarimsoq
gate: darvoza
gem: javohir
genius: daho
gift: sovgʻa
glasses: koʻzoynak
glove: qoʻlqop
goalkeeper: darvozabon
goods: tovarlar
goose: gʻoz
gourmet: gurman
graduation: oʻqishni bitirish
grass: maysa
grievance: shikoyat
guest: mehmon
guidebook: sayohat qoʻllanmasi
guitar: gitara
gym: sport zali
habit: odat
hand: qoʻl
happiness: baxt
harbor: bandargoh
hat: shlyapa
head: bosh
headline: sarlavha
heart: yurak
heating: isitish tizimi
hedge: jonli devor
helicopter: vertolyot
helmet: shlem
help-noun: yordam
hero: qahramon
hero-brave: qahramon
heroine: qahramon ayol
highway: katta yoʻl
hill: tepalik
holiday: bayram
home: uy
honey: asal
hospital: kasalxona
hostel: xostel
hotel: mehmonxona
hour: soat
house: uy
hunger: ochlik
husband: er
hypothesis: faraz
ice: muz
ice-cream: muzqaymoq
idea: gʻoya
idiosyncrasy: gʻalati odat
illness: kasallik
income: daromad
infection: infeksiya
ingredient: masalliq
inheritance: meros
injustice: adolatsizlik
insect: hasharot
inside: ichkari
inspection: tekshiruv
instrument: cholgʻu
insurance: sugʻurta
intention: niyat
interest-money: foiz
intermediary: vositachi
intuition: ichki sezgi
investigation: tergov
investor: sarmoyador
invoice: hisob-faktura
iron: temir
island: orol
itinerary: safar rejasi
jacket: kurtka
jam: murabbo
jargon: jargon
jazz: jaz
job: ish
job-interview: ish suhbati
journalism: jurnalistika
journalist: jurnalist
journey: safar
joy: quvonch
judge-contest: hakam
judgment: farosat
juice: sharbat
key: kalit
kind: tur
kitchen: oshxona
kitten: mushukcha
knack: uquv
knife: pichoq
laboratory: laboratoriya
lack-noun: yetishmovchilik
ladder: narvon
lake: koʻl
landlady: uy bekasi
landlord: uy egasi
language: til
lap: tizza
laptop: noutbuk
lawyer: advokat
leak-noun: suv sizishi
lease: ijara shartnomasi
lecture: maʼruza
lesson: dars
letter: xat
lettuce: salat bargi
library: kutubxona
life: hayot
light: yorugʻlik
light-lamp: chiroq
lighting: yoritish
likelihood: ehtimol
list: roʻyxat
loan: kredit
logo: logotip
loss: yoʻqotish
luck: omad
luggage: yuk
malfunction: nosozlik
malice: gʻaraz
man: erkak
manager: menejer
manufacturer: ishlab chiqaruvchi
manuscript: qoʻlyozma
map: xarita
marathon: marafon
mark: iz
market: bozor
marriage: turmush
masterpiece: shoh asar
material: material
matter: masala
meadow: oʻtloq
meal: taom
meaning: maʼno
meat: goʻsht
mechanic: mexanik
mechanism: mexanizm
medal: medal
medication: dori-darmon
medicine: dori
meeting: majlis
melody: kuy
memory: xotira
memory-recollection: xotira
menu: menyu
merger: birlashuv
merit: fazilat
message: xabar
method: usul
methodology: metodologiya
microscope: mikroskop
middle: oʻrta
midnight: yarim tun
milk: sut
mill: tegirmon
millionaire: millioner
mind: aql
minute: daqiqa
mirror: koʻzgu
mistake: xato
misunderstanding: anglashilmovchilik
mixture: aralashma
model-original: prototip
moment: lahza
monday: dushanba
money: pul
month: oy
moonlight: oy nuri
morning: ertalab
mother: ona
motorcycle: mototsikl
mountain: togʻ
mountaineer: alpinist
mouse: sichqon
mouth: ogʻiz
movie: film
museum: muzey
mushroom: qoʻziqorin
music: musiqa
musical-instrument: musiqa asbobi
mystery: sir
name: ism
nap: mizgʻish
necessity: zarurat
necklace: marjon
neighbor: qoʻshni
neighborhood: mahalla
news: yangilik
newspaper: gazeta
night: tun
noise: shovqin
noon: tush payti
north: shimol
nose: burun
nostalgia: sogʻinch
note: xatcha
novel: roman
number: raqam
nurse: hamshira
object: buyum
obligation: majburiyat
ocean: okean
offer-noun: taklif
office: ofis
old-age: keksalik
older-brother: aka
olive: zaytun
onion: piyoz
opinion: fikr
optimist: optimist
option: variant
orchard: mevazor
orchestra: orkestr
origin: kelib chiqish
outcome: natija
outset: ibtido
outside: tashqari
owl: boyqush
package: posilka
page: sahifa
pain: ogʻriq
painting: kartina
pan: tova
pancake: quymoq
panorama: manzara
parasite: parazit
parent: ota-ona
park: park
parrot: toʻtiqush
part: qism
participant: ishtirokchi
party: bazm
party-contract: taraf
passenger: yoʻlovchi
passport: pasport
past-noun: oʻtmish
pasta: makaron
path: soʻqmoq
patience: sabr
patient: bemor
payment: toʻlov
peach: shaftoli
peanut: yeryongʻoq
pear: nok
peasant: dehqon
pedestrian: piyoda
pencil: qalam
peninsula: yarimorol
pension: pensiya
people: odamlar
person: odam
pessimist: pessimist
pharmacy: dorixona
philanthropist: saxovatpesha
phone: telefon
photo: surat
piano: pianino
picnic: piknik
pie: pirog
piece: boʻlak
pigeon: kaptar
pill: tabletka
pine-tree: qaragʻay
pineapple: ananas
pizza: pitsa
place: joy
plan: reja
plane: samolyot
planet: sayyora
plant: oʻsimlik
plastic: plastik
plate: likop
platform: platforma
plumber: santexnik
plumbing: suv quvurlari
population: aholi
porch: ayvon
portrait: portret
possibility: imkoniyat
postcard: otkritka
posterity: kelajak avlod
pot: qozon
potato: kartoshka
precision: aniqlik
preconception: qotib qolgan qarash
predecessor: oʻtmishdosh
presentation: taqdimot
price: narx
printer: printer
prize: mukofot
problem: muammo
procedure: tartib
profession: kasb
professional-noun: mutaxassis
professor: professor
profit: foyda
profitability: daromadlilik
progress: oʻsish
project: loyiha
proof: isbot
proposal: taklif
proposition: taklif
publisher: noshir
pumpkin: qovoq
puppy: kuchukcha
purpose: maqsad
qualm: ishtiboh
queen: qirolicha
question: savol
radiator: radiator
rain: yomgʻir
rainbow: kamalak
raincoat: yomgʻirpoʻsh
reader: kitobxon
reason: sabab
reassurance: tasalli
receipt: chek
recipe: retsept
recluse: goʻshanishin
reconciliation: yarashuv
refrigerator: muzlatkich
refund: qaytarilgan pul
region: mintaqa
remark: gap
remorse: pushaymonlik
removal: olib tashlash
rent-noun: ijara haqi
repair-noun: taʼmir
report: hisobot
reproach: taʼna
requirement: talab
research: tadqiqot
researcher: tadqiqotchi
resemblance: oʻxshashlik
reservation: bron
resident: yashovchi
resilience: matonat
resource: resurs
restaurant: restoran
restoration: restavratsiya
restroom: hojatxona
result: natija
rice: guruch
rift: ixtilof
right-entitlement: huquq
ring: uzuk
risk: xavf
river: daryo
road: yoʻl
rock: tosh
room: xona
roommate: xonadosh
route: yoʻnalish
routine: kun tartibi
rug: gilam
rule: qoida
rumor: mish-mish
runner: yuguruvchi
sacrifice: fidoyilik
safety: xavfsizlik
sailor: dengizchi
salad: salat
salary: maosh
sale: sotuv
salt: tuz
sample: namuna
sandal: sandal
sandwich: sendvich
sarcasm: kinoya
saturday: shanba
sauce: sous
savings: jamgʻarma
scarf: sharf
schedule: jadval
scholarship: stipendiya
school: maktab
science: ilm-fan
scientist: olim
scooter: skuter
screenplay: ssenariy
seat: oʻrindiq
second-time: soniya
seed: urugʻ
seedling: koʻchat
seller: sotuvchi
seminar: seminar
sequel: davomi
service-transport: qatnov
setback: muvaffaqiyatsizlik
shame: uyat
share-stock: aksiya
shelf: tokcha
shift: smena
ship: kema
shirt: koʻylak
shoe: poyabzal
shoelace: bogʻich
shower: dush
side: tomon
side-effect: nojoʻya taʼsir
silence: sukunat
silhouette: sharpa
simplicity: soddalik
situation: vaziyat
sketch: eskiz
sketchbook: rasm daftari
sleep-noun: uyqu
slice: tilim
smell-noun: hid
smile-noun: tabassum
snail: shilliqqurt
snowstorm: qor boʻroni
soap: sovun
soccer: futbol
sofa: divan
soil: tuproq
solitude: yolgʻizlik
solution: yechim
son: oʻgʻil
song: qoʻshiq
sorrow: qaygʻu
soul: qalb
soup: shoʻrva
south: janub
souvenir: suvenir
species: tur
specimen: namuna
speech: nutq
spelling: imlo
spice: ziravor
spider: oʻrgimchak
spontaneity: tabiiylik
spoon: qoshiq
spoonful: bir qoshiq
spring: bahor
stain: dogʻ
staircase: zinapoya
stairs: zina
stamina: chidamlilik
star: yulduz
state: holat
station: vokzal
steel: poʻlat
stew: dimlama
stomachache: qorin ogʻrigʻi
store: doʻkon
storm: boʻron
story: hikoya
stove: plita
stranger: notanish odam
street: koʻcha
strength: kuch
stress: stress
strong-point: kuchli tomon
student: talaba
studio: studiya
study-noun: tadqiqot
subordinate: qoʻl ostidagi xodim
subsidy: subsidiya
subtitle: subtitr
suburb: shahar cheti
success: muvaffaqiyat
sugar: shakar
suit: kostyum
suitcase: chamadon
summer: yoz
summit: choʻqqi
sunday: yakshanba
sunrise: quyosh chiqishi
sunset: quyosh botishi
supplier: taʼminotchi
suspension: vaqtincha toʻxtatish
sweater: sviter
synopsis: qisqacha mazmun
table: stol
tactic: taktika
talent: isteʼdod
task: vazifa
taxi: taksi
tea: choy
teacher: oʻqituvchi
tear: koʻz yoshi
technical-drawing: chizma
telescope: teleskop
temptation: vasvasa
tenacity: tirishqoqlik
tenant: ijarachi
tennis: tennis
terms: shartlar
terrace: ayvon
terrain: relyef
theater: teatr
theory: nazariya
thermometer: termometr
thesis: dissertatsiya
thief: oʻgʻri
thing: narsa
thirst: chanqoq
ticket: chipta
tide: suv koʻtarilishi
time: vaqt
time-occasion: marta
times-period: davr
timidity: tortinchoqlik
tomato: pomidor
tone: ohang
top: choʻqqi
tourist: sayyoh
towel: sochiq
town: shahar
traffic: tirbandlik
traffic-light: svetofor
train: poyezd
tram: tramvay
traveler: sayohatchi
tree: daraxt
trifle: arzimas narsa
trip: safar
truck: yuk mashinasi
trust-noun: ishonch
truth: haqiqat
tuesday: seshanba
tulip: lola
tunnel: tunnel
umbrella: soyabon
university: universitet
use-benefit: foyda
vaccine: vaksina
valley: vodiy
value: qiymat
van: furgon
vase: guldon
vegetable: sabzavot
vegetation: oʻsimliklar
ventilation: ventilyatsiya
verge: yoqa
vicinity: tevarak-atrof
village: qishloq
villager: qishloq odami
vinegar: sirka
violet: binafsha
violin: skripka
virtuoso: virtuoz
visa: viza
visit-noun: tashrif
visitor: tashrif buyuruvchi
voice: ovoz
volcano: vulqon
volunteer: koʻngilli
wage: ish haqi
wait-noun: kutish
waiter: ofitsiant
walk-noun: sayr
wallet: hamyon
warning: ogohlantirish
washing-machine: kir yuvish mashinasi
watch-noun: qoʻl soati
water: suv
waterfall: sharshara
waterfront: sohil boʻyi
wave: toʻlqin
way: yoʻsin
way-route: yoʻl
website: sayt
wedding: toʻy
wedding-dress: kelinlik koʻylagi
weed: begona oʻt
week: hafta
whale: kit
wheat: bugʻdoy
wife: xotin
wildflower: dala guli
wind: shamol
window: deraza
winner: gʻolib
winter: qish
woman: ayol
wood: yogʻoch
word: soʻz
work-noun: ish
worker: ishchi
workshop: ustaxona
world: dunyo
wound: yara
wrist: bilak
writer: yozuvchi
yacht: yaxta
year: yil
yoga: yoga
younger-sister: singil
youth: yoshlik
zoology: zoologiya
able: qodir
absurd: bemaʼni
accustomed: oʻrgangan
additional: qoʻshimcha
affordable: hamyonbop
afraid: qoʻrqqan
aghast: dahshatga tushgan
allergic: allergiyasi bor
alone: yolgʻiz
ancient: qadimiy
annual: yillik
antique: antikvar
apprehensive: xavotirda
arduous: mashaqqatli
asleep: uyquda
astonished: hayratda
austere: bezaksiz
averse: qarshi
bad: yomon
beautiful: chiroyli
big: katta
black: qora
blue: koʻk
brave: jasur
bright: yorugʻ
brown: jigarrang
bureaucratic: byurokratik
busy: band
callous: bagʻritosh
candid: samimiy
certain: amin
cheap: arzon
chilly: salqin
clean: toza
clear: ravshan
close-adj: yaqin
closed: yopiq
coastal: sohildagi
cognitive: aqliy
cold: sovuq
comfortable: qulay
conciliatory: murosali
conscientious: vijdonli
contemporary: zamonaviy
contractual: shartnomaviy
convenient: qulay
convinced: ishonchi komil
correct: toʻgʻri
counterproductive: teskari natija beradigan
cozy: shinam
credible: ishonarli
crowded: tiqilinch
curious: qiziquvchan
cynical: badgumon
daily: kundalik
dangerous: xavfli
daunting: vahimali
dear: aziz
delicious: mazali
delighted: xursand
demanding: talabchan
dense: qalin
derelict: tashlandiq
detailed: batafsil
detrimental: zararli
different: har xil
difficult: qiyin
disparaging: kamsituvchi
distant: olis
dry: quruq
durable: chidamli
easy: oson
eccentric: gʻalati
elaborate: puxta
elated: shod
elderly: keksa
elegant: nafis
embarrassed: xijolat
eminent: atoqli
empty: boʻsh
energetic: gʻayratli
enormous: ulkan
entitled: haqli
ephemeral: oʻtkinchi
ethical: axloqiy
exhausted: holdan toygan
exhausting: tinkani quritadigan
expensive: qimmat
experienced: tajribali
extra: qoʻshimcha
fake: soxta
familiar: tanish
famous: mashhur
fascinating: juda qiziq
faulty: nosoz
favorite: sevimli
ferocious: vahshiy
financial: moliyaviy
fine-acceptable: maʼqul
first: birinchi
fixed: qatʼiy
flexible: moslashuvchan
forgetful: parishonxotir
forlorn: gʻarib
formal: rasmiy
former-first: birinchisi
formidable: salmoqli
free-of-charge: bepul
fresh: yangi
fried: qovurilgan
full: toʻla
furious: gʻazablangan
future-adj: boʻlajak
generous: saxiy
gentle: muloyim
genuine: haqiqiy
glad: xursand
gloomy: xomush
good: yaxshi
great-degree: katta
green: yashil
haphazard: tartibsiz
happy: xursand
harmless: zararsiz
haughty: takabbur
heavy: ogʻir
heavy-intense: kuchli
helpful: foydali
heroic: qahramonona
high: baland
horrible: dahshatli
hostile: dushmanona
hot: issiq
huge: juda katta
human: insoniy
hungry: och
icy: muzdek
immense: beqiyos
impeccable: benuqson
imperceptible: sezilmas
impossible: imkonsiz
independent: mustaqil
indignant: dargʻazab
inexcusable: kechirib boʻlmas
infallible: bexato
ingenious: ustalik bilan oʻylangan
inscrutable: sirli
insensitive: andishasiz
insightful: teran
ironic: kinoyali
isolated: uzilib qolgan
knowledgeable: bilimdon
large: yirik
last: oxirgi
last-previous: oʻtgan
lasting: bardavom
late: kechikkan
latter: ikkinchisi
lazy: dangasa
likely: ehtimoli katta
limitless: cheksiz
local: mahalliy
lonely: yolgʻiz
long: uzun
lost: adashgan
loud: baland
low: past
ludicrous: kulgili
lyrical: lirik
magnanimous: olijanob
magnificent: ajoyib
main: asosiy
married: turmush qurgan
meager: arzimas
medieval: oʻrta asrlarga oid
melancholy: maʼyus
meteorological: meteorologik
methodical: tartibli
meticulous: sinchkov
mild: yengil
mistaken: yanglishgan
modern: zamonaviy
modest-small: kamtarona
monotonous: bir xildagi
monthly: oylik
naive: sodda
narrow: tor
near-adj: yaqin
necessary: zarur
negligible: arzimas
new: yangi
next: kelasi
nice: yaxshi
noisy: shovqinli
numb: uvishgan
obliged: majbur
offended: ranjigan
old: eski
only-adj: yagona
optimistic: nekbin
opulent: dabdabali
orange-color: toʻq sariq
ornate: serhasham
outmoded: eskirgan
painstaking: sermashaqqat
paramount: eng muhim
perceptive: ziyrak
perfect: mukammal
phenomenal: favqulodda
plain: oddiy
plausible: haqiqatga yaqin
pleasant: yoqimli
poisonous: zaharli
popular: ommabop
possible: mumkin
precious: qimmatli
prestigious: nufuzli
profound: chuqur
prohibitive: haddan tashqari qimmat
prone: moyil
proud: magʻrur
public: ommaviy
punctual: vaqtga rioya qiladigan
quiet: tinch
rare: noyob
raw: xom
ready: tayyor
realistic: real
reasonable: maqbul
red: qizil
refreshing: tetiklantiruvchi
regular: muntazam
reliable: ishonchli
relieved: yengil tortgan
remarkable: ajoyib
resounding: gulduros
retired: nafaqadagi
rickety: liqildoq
right-person: haq
rural: qishloqdagi
safe: xavfsiz
salty: shoʻr
same: bir xil
sarcastic: kinoyali
satisfied: mamnun
scared: qoʻrqqan
second: ikkinchi
sedentary: kamharakat
sensible: oqilona
sentimental: hissiy
serious: jiddiy
sharp: oʻtkir
short: qisqa
sick: kasal
small: kichik
smooth: silliq
soft: yumshoq
solar: quyoshga oid
sole: yagona
solitary: yolgʻiz
spacious: keng
spare: zaxira
special: oʻzgacha
spicy: achchiq
spontaneous: rejasiz
steep: tik
still-motionless: harakatsiz
strange: gʻalati
stray: daydi
stressful: asabbuzar
strict: qattiqqoʻl
stringent: qatʼiy
structural: tuzilmaviy
stuffy: dim
suburban: shahar chetidagi
superficial: yuzaki
superfluous: ortiqcha
surprised: hayron
tacit: soʻzsiz
tactful: andishali
talented: isteʼdodli
tall: baland boʻyli
technical: texnik
tedious: zerikarli
third: uchinchi
thoughtful: eʼtiborli
timid: tortinchoq
tiny: mitti
tired: charchagan
touched: taʼsirlangan
tranquil: sokin
treacherous: xatarli
true: rost
unable: ojiz
unaware: bexabar
uncanny: gʻayritabiiy
unemployed: ishsiz
unequivocal: aniq-ravshan
unexpected: kutilmagan
unlikely: ehtimoldan yiroq
unnerving: bezovta qiladigan
unusual: gʻayrioddiy
upset: xafa
urban: shahardagi
urgent: shoshilinch
useful: foydali
useless: yaroqsiz
warm: issiq
wary: ehtiyotkor
wealthy: badavlat
well-paid: maoshi yaxshi
white: oq
whole: butun
wild: yovvoyi
wise: dono
wooden: yogʻoch
worth: arziydigan
young: yosh
abroad: chet elda
admittedly: toʻgʻri
again: yana
ahead: oldinda
all-the-more: yanada
almost: deyarli
already: allaqachon
always: doim
anyway: baribir
at-first: avvaliga
at-least: hech boʻlmasa
at-that-time: oʻshanda
away: nari
back: ortga
barely: arang
beforehand: oldindan
bravely: mardona
by-mistake: adashib
calmly: xotirjam
carefully: ehtiyotkorlik bilan
clearly: aniq
completely: butunlay
confidently: ishonch bilan
constantly: tinmay
correctly: toʻgʻri
desperately: jon-jahdi bilan
differently: boshqacha
diligently: qunt bilan
earlier: oldinroq
early: erta
easily: osongina
enormously: nihoyatda
entirely: butunlay
eventually: oxir-oqibat
ever: hech
everywhere: hamma joyda
exactly: xuddi
far: uzoq
fiercely: shiddat bilan
finally: nihoyat
first-adv: avval
first-time: birinchi marta
fluently: ravon
for-free: tekinga
formerly: ilgari
frankly: ochigʻi
generally: odatda
generously: saxiylik bilan
gently: ohista
gladly: jon deb
happily: maza qilib
hard-adv: astoydil
hardly: zoʻrgʻa
hardly-ironic: deb boʻlmaydi
heavily: qattiq
here: bu yerda
high-adv: balandda
hysterically: jazava bilan
immediately: darhol
in-detail: batafsil
in-person: shaxsan
incidentally: aytgancha
indefinitely: nomaʼlum muddatga
inside-adv: ichkarida
instinctively: beixtiyor
irrevocably: butkul
just: hozirgina
last-night: kecha tunda
late-adv: kech
later: keyinroq
legally: qonunan
long-ago: ancha oldin
long-time: uzoq vaqt
loudly: baland ovozda
necessarily: albatta
nervously: asabiylashib
never: hech qachon
nevertheless: shunga qaramay
normally: odatda
notoriously: hammaga maʼlumki
now: hozir
of-course: albatta
often: tez-tez
on-reflection: oʻylab qaraganda
on-time: oʻz vaqtida
once: bir marta
once-formerly: bir paytlar
one-day: bir kuni
online: onlayn
outdoors: ochiq havoda
outside-adv: tashqarida
overnight: bir kechada
patiently: sabr bilan
perhaps: balki
precisely: aynan
probably: ehtimol
proudly: faxr bilan
quickly: tez
quietly: sekingina
quite-possibly: ajab emas
rarely: kamdan kam
rather: ancha
really: rostdan
reluctantly: istar-istamas
respectively: mos ravishda
right-direction: oʻngga
secretly: yashirincha
seldom: kamdan kam
significantly: sezilarli darajada
silently: indamay
simply: shunchaki
slightly: sal
slowly: sekin
smugly: kerilib
sometimes: baʼzan
somewhat: birmuncha
soon: tez orada
still: hali ham
substantially: ancha
suddenly: birdan
sufficiently: yetarlicha
surreptitiously: bildirmay
terribly: oʻta
there: u yerda
today: bugun
together: birga
tomorrow: ertaga
tonight: bugun kechqurun
twice: ikki marta
unfortunately: afsuski
unusually: odatdan tashqari
upstairs: yuqori qavatda
usually: odatda
warmly: chin dildan
well: yaxshi
wholly: toʻlaligicha
wistfully: sogʻinch bilan
yesterday: kecha
yet: hali
