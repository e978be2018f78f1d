mia: Mia
ms-novak: xanım Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: cənab Silva
omar: Ömər
tom: Tom
cairo: Qahirə
canada: Kanada
india: Hindistan
paris: Paris
tokyo: Tokio
a-few: bir neçə
a-little: bir az
about: haqqında
about-to: üzrə
across: bir başdan o başa
after: sonra
against: qarşı
ago: əvvəl
all: bütün
along: boyunca
also: də
although: baxmayaraq ki
among: arasında
and: və
any: hər hansı
anyone: hər hansı bir şəxs
anything: hər hansı bir şey
anything-but: heç də
around: ətrafında
as: kimi
as-if: sanki
as-long-as: təki
as-soon-as: kimi
at: -da
because: çünki
because-of: görə
before: əvvəl
behind: arxasında
between: arasında
both: hər ikisi
but: amma
but-rather: əksinə
by: tərəfindən
congratulations: təbrik edirəm
despite: baxmayaraq
down: aşağı
during: zamanı
each-other: bir-biri
eight: səkkiz
either: ya
enough: kifayət qədər
even: hətta
even-if: olsa belə
every: hər
everyone: hamı
everything: hər şey
excuse-me: bağışlayın
far-from: heç də
few: az
five: beş
for: üçün
for-duration: ərzində
forty: qırx
four: dörd
from: -dan
he: o
her: onun
his: onun
how: necə
how-long: nə qədər
how-many: neçə
how-much: nə qədər
however: lakin
i: mən
if: əgər
in: içində
in-accordance-with: uyğun olaraq
in-case: birdən
in-front: qabağında
in-terms-of: baxımından
in-view-of: nəzərə alaraq
instead-of: əvəzinə
into: içinə
it: o
its: onun
judging-by: baxsaq
just-as: necə ki
least: ən az
less: daha az
let-alone: o ki qaldı
like-similar: kimi
little-amount: az
many: çoxlu
million: milyon
more: daha
most: ən
much: çox
my: mənim
near: yaxınlığında
neither: nə
next-to: yanında
nine: doqquz
no: xeyr
no-matter: fərqi yoxdur
no-sooner: təzəcə
nobody: heç kim
none: heç bir
nor: nə də
not: deyil
nothing: heç nə
oclock: saat
of: -ın
on: üstündə
on-condition-that: şərtilə
one: bir
one-general: adam
only: yalnız
or: ya da
other: başqa
otherwise: yoxsa
our: bizim
out: bayıra
outside-of: bayırında
over: üzərində
owing-to: səbəbindən
own: öz
please: zəhmət olmasa
plenty: bol
provided-that: bu şərtlə ki
self: özü
several: bir neçə
she: o
since: bəri
six: altı
so: ona görə
so-degree: o qədər
so-that: üçün
some: bəzi
someone: kimsə
something: nəsə
sorry: bağışlayın
such: belə
ten: on
than: nisbətən
thank-you: təşəkkür edirəm
that: o
that-clause: ki
their: onların
then: sonra
they: onlar
thirty: otuz
this: bu
three: üç
through: içindən
throughout: boyu
thus: beləliklə
to: -a
too: həddindən artıq
toward: tərəf
twelve: on iki
twenty: iyirmi
two: iki
under: altında
unless: -masa
until: qədər
up: yuxarı
very: çox
we: biz
what: nə
whatever: hər nə
when: nə vaxt
when-link: -anda
where: harada
where-from: haradan
where-link: harada ki
where-to: hara
whereas: isə
wherever: hər harada
whether: olub-olmadığı
which: hansı
whichever: hər hansı
while: -arkən
who: kim
whoever: hər kim
whose: kimin
whose-link: kimin ki
why: niyə
with: ilə
with-all-due-respect: xətrinizə dəyməsin
with-regard-to: ilə bağlı
within: ərzində
without: olmadan
yes: bəli
you: sən
you-plural: siz
your: sənin
abhor: iyrənmək
accept: qəbul etmək
accrue: hesablanmaq
act: hərəkət etmək
add: əlavə etmək
adhere: riayət etmək
admire: heyran olmaq
admit: etiraf etmək
adore: pərəstiş etmək
affect: təsir etmək
afford: imkanı çatmaq
agree-consent: razı olmaq
alleviate: yüngülləşdirmək
allot: ayırmaq
analyze: təhlil etmək
announce: elan etmək
answer: cavab vermək
apologize: üzr istəmək
appear: görünmək
appreciate: qiymətləndirmək
argue: mübahisə etmək
arise: yaranmaq
arrest: həbs etmək
arrive: çatmaq
ask: soruşmaq
ask-for: istəmək
ask-request: xahiş etmək
attack: hücum etmək
attend: iştirak etmək
attract: cəlb etmək
automate: avtomatlaşdırmaq
avoid: yayınmaq
babysit: uşağa baxmaq
bake: bişirmək
bark: hürmək
be: olmaq
become: olmaq
beg: yalvarmaq
begin: başlamaq
believe: inanmaq
belong: məxsus olmaq
bequeath: vəsiyyət etmək
blame: günahlandırmaq
blow: əsmək
boil: qaynamaq
book-verb: bron etmək
borrow: borc almaq
break-down: xarab olmaq
break-intransitive: sınmaq
bring: gətirmək
brood: fikir çəkmək
build: tikmək
burn: yandırmaq
burn-intransitive: yanmaq
buy: almaq
call: zəng etmək
call-name: adlandırmaq
calm-verb: sakitləşdirmək
can: bacarmaq
cancel: ləğv etmək
carry: daşımaq
catch: tutmaq
catch-fire: alışmaq
catch-transport: çatmaq
cause: səbəb olmaq
celebrate: qeyd etmək
change: dəyişdirmək
change-intransitive: dəyişmək
change-mind: fikrini dəyişmək
charge-battery: enerji yığmaq
cheat-swindle: aldatmaq
check: yoxlamaq
chew: çeynəmək
choose: seçmək
chop: doğramaq
clap: əl çalmaq
clean-verb: təmizləmək
clear-disperse: çəkilmək
climb: dırmaşmaq
close: bağlamaq
clutch: bərk tutmaq
collaborate: əməkdaşlıq etmək
collect: toplamaq
collide: toqquşmaq
come: gəlmək
commute: işə gedib-gəlmək
compare: müqayisə etmək
complain: şikayət etmək
complicate: çətinləşdirmək
comply: əməl etmək
concede: razılaşmaq
concentrate: fikrini cəmləmək
conclude: nəticə çıxarmaq
condone: göz yummaq
confess: boynuna almaq
confide: sirrini açmaq
confirm: təsdiqləmək
confuse-mix-up: səhv salmaq
consider: nəzərdən keçirmək
consider-regard: hesab etmək
consult: məsləhətləşmək
contain: tərkibində olmaq
continue: davam etmək
cook: bişirmək
cooperate: əməkdaşlıq etmək
cost: başa gəlmək
cough: öskürmək
crawl: sürünmək
create: yaratmaq
creep: oğrun-oğrun getmək
criticize: tənqid etmək
cross: keçmək
cry: ağlamaq
cut: kəsmək
damage-verb: zədələmək
dance: rəqs etmək
daydream: xəyala dalmaq
deceive: aldatmaq
decide: qərar vermək
decline: imtina etmək
decorate: bəzəmək
deliver: çatdırmaq
demand: tələb etmək
demolish: sökmək
depend: asılı olmaq
deprive: məhrum etmək
descend: enmək
describe: təsvir etmək
design-verb: layihələndirmək
destroy: məhv etmək
die: ölmək
diminish: azalmaq
dine: şam etmək
disappear: yoxa çıxmaq
discover: aşkar etmək
discuss: müzakirə etmək
disperse: dağılışmaq
do: etmək
donate: bağışlamaq
draw: çəkmək
drink: içmək
drive: sürmək
drown: boğulmaq
dye: boyamaq
eat: yemək
ebb: çəkilmək
echo-verb: əks-səda vermək
edit: redaktə etmək
emulate: nümunə götürmək
end-verb: bitmək
enter: girmək
estimate: təxmin etmək
evoke: oyatmaq
exaggerate: şişirtmək
examine: araşdırmaq
excuse-verb: haqq qazandırmaq
exist: var
exit: çıxmaq
expect: gözləmək
expire: vaxtı bitmək
explain: izah etmək
express: ifadə etmək
fabricate: uydurmaq
fail: uğursuz olmaq
fail-to: etməmək
fall: düşmək
fall-asleep: yuxuya getmək
fear-verb: qorxmaq
feed: yedizdirmək
feel: hiss etmək
feign: özünü elə göstərmək
fight: mübarizə aparmaq
finance-verb: maliyyələşdirmək
find: tapmaq
finish: bitirmək
finish-rank: yer tutmaq
fish-verb: balıq tutmaq
fit: uyğun gəlmək
fix: düzəltmək
flatter: yaltaqlanmaq
flicker: sayrışmaq
flourish: çiçəklənmək
fluctuate: qalxıb-enmək
fly: uçmaq
follow: arxasınca getmək
follow-advice: əməl etmək
follow-logically: nəticə çıxmaq
forfeit: məhrum olmaq
forget: unutmaq
forgive: bağışlamaq
formulate: dəqiq ifadə etmək
frown: qaşlarını çatmaq
fry: qızartmaq
fulfill: yerinə yetirmək
gasp: içini çəkmək
gather: toplaşmaq
gaze: seyr etmək
get: almaq
giggle: xısın-xısın gülmək
give: vermək
gnaw: gəmirmək
go: getmək
go-out: bayıra çıxmaq
go-shopping: alış-verişə getmək
grab: qapmaq
grow: böyümək
grow-up: böyümək
grumble: deyinmək
haggle: çənə döymək
hand-out: paylamaq
hand-verb: uzatmaq
hang: asmaq
happen: baş vermək
harm-verb: zərər vurmaq
hate: nifrət etmək
have: sahib olmaq
hear: eşitmək
help: kömək etmək
herald: xəbər vermək
hesitate: tərəddüd etmək
hinder: mane olmaq
hire: işə götürmək
hit: vurmaq
hold: tutmaq
hold-event: keçirmək
honk: siqnal vermək
huddle: qısılmaq
hug: qucaqlamaq
hunt: ov etmək
hurt-injure: zədələmək
identify: müəyyən etmək
ignore: məhəl qoymamaq
include: daxil etmək
influence-verb: təsir göstərmək
inherit: miras almaq
insist: təkid etmək
inspire: ruhlandırmaq
interrupt: sözünü kəsmək
interview-verb: müsahibə götürmək
invite: dəvət etmək
iron-verb: ütüləmək
itch: qaşınmaq
keep: saxlamaq
keep-store: saxlamaq
kiss: öpmək
knit: toxumaq
know: bilmək
know-person: tanımaq
lack: çatışmamaq
lament: heyifsilənmək
land-verb: enmək
last-verb: davam etmək
laugh: gülmək
lead-to: gətirib çıxarmaq
learn: öyrənmək
leave: getmək
leave-behind: qoymaq
leave-in-state: qoymaq
lend: borc vermək
let: icazə vermək
lie: uzanmaq
like: xoşlamaq
listen: qulaq asmaq
live: yaşamaq
lock: kilidləmək
look: baxmaq
look-for: axtarmaq
look-seem: görünmək
lose: itirmək
lose-game: uduzmaq
love: sevmək
maintain: saz saxlamaq
make: hazırlamaq
manage: nail olmaq
march-verb: addımlamaq
may: ola bilər
may-allowed: olar
mean: demək
measure: ölçmək
mediate: vasitəçilik etmək
meet: görüşmək
meet-satisfy: cavab vermək
melt: ərimək
mention: qeyd etmək
misplace: itirmək
miss: gecikmək
miss-event: buraxmaq
misunderstand: səhv başa düşmək
move: tərpənmək
multiply: çoxalmaq
must: -malı
must-deduction: yəqin
need: lazım olmaq
neglect: baxımsız qoymaq
nod: başını tərpətmək
notice: sezmək
obey: tabe olmaq
offend: incitmək
offer: təklif etmək
open: açmaq
order: sifariş etmək
outweigh: üstələmək
overestimate: şişirtmək
oversee: nəzarət etmək
own-verb: sahib olmaq
pack: yığmaq
paint: rəngləmək
pass: keçmək
pass-exam: imtahandan keçmək
pay: ödəmək
peel: soymaq
perch: qonmaq
pin-verb: sancaqlamaq
plan-verb: planlaşdırmaq
play: oynamaq
play-music: çalmaq
plummet: kəskin düşmək
plunge: baş vurmaq
portray: təsvir etmək
postpone: təxirə salmaq
pounce: üstünə atılmaq
pound-beat: döyünmək
practice-verb: məşq etmək
praise: tərifləmək
prefer: üstün tutmaq
prepare: hazırlamaq
press: basmaq
print: çap etmək
prolong: uzatmaq
promise: söz vermək
pronounce: tələffüz etmək
protect: qorumaq
prove: sübut etmək
provoke: doğurmaq
publish: dərc etmək
pull: dartmaq
push: itələmək
put: qoymaq
rain-verb: yağmaq
raise: qaldırmaq
raise-question: məsələ qaldırmaq
reach: çatmaq
read: oxumaq
realize: anlamaq
reassure: arxayın etmək
rebuild: yenidən tikmək
rebuke: danlamaq
receive: almaq
recognize: tanımaq
recommend: tövsiyə etmək
reduce: azaltmaq
refund-verb: geri ödəmək
refuse: imtina etmək
register: qeydiyyatdan keçmək
regret: təəssüflənmək
reject: rədd etmək
relax: dincəlmək
rely: güvənmək
remain: qalmaq
remember: xatırlamaq
reminisce: yada salmaq
remove: çıxarmaq
renew: yeniləmək
renovate: təmir etmək
rent-verb: kirayələmək
repair: təmir etmək
repay: qaytarmaq
reply: cavab yazmaq
report-verb: bildirmək
require: tələb etmək
rescue: xilas etmək
resent: incimək
resign: istefa vermək
respect-verb: hörmət etmək
respond: cavab vermək
return: qayıtmaq
revise: yenidən baxmaq
ring-verb: zəng çalmaq
rise: qalxmaq
rub: ovuşdurmaq
ruin: korlamaq
rumble: guruldamaq
run: qaçmaq
run-away: qaçıb getmək
rush-in: içəri cummaq
rustle: xışıldamaq
sacrifice-verb: qurban vermək
sail: üzmək
save: xilas etmək
save-economize: qənaət etmək
save-money: pul yığmaq
say: demək
scrutinize: diqqətlə yoxlamaq
search: axtarmaq
search-through: ələk-vələk etmək
see: görmək
seem: görünmək
sell: satmaq
send: göndərmək
serve: süfrəyə vermək
set-clock: qurmaq
share: bölüşmək
shave: qırxmaq
shimmer: bərq vurmaq
should: gərək
shout: qışqırmaq
show: göstərmək
shrink: kiçilmək
sigh: ah çəkmək
sign: imzalamaq
sing: mahnı oxumaq
singe: qarsalamaq
sink-verb: batmaq
sit: oturmaq
sit-down: əyləşmək
skew: təhrif etmək
sleep: yatmaq
smell: iy vermək
smile: gülümsəmək
snore: xoruldamaq
solve: həll etmək
sound-verb: səslənmək
speak: danışmaq
speculate: fərziyyə irəli sürmək
spend: xərcləmək
spend-time: keçirmək
sprout: cücərmək
squander: havaya sovurmaq
stand: durmaq
stand-up: ayağa qalxmaq
stare: gözünü zilləmək
start: başlamaq
stay: qalmaq
steal: oğurlamaq
step-verb: ayaq basmaq
stipulate: nəzərdə tutmaq
stir: qarışdırmaq
stop: dayanmaq
stop-doing: dayandırmaq
study: oxumaq
submit: təqdim etmək
subsidize: subsidiya vermək
substantiate: əsaslandırmaq
succeed: uğur qazanmaq
succumb: təslim olmaq
suffer: əziyyət çəkmək
suffice: kifayət etmək
suggest: təklif etmək
support: dəstəkləmək
survive: sağ qalmaq
suspect: şübhələnmək
swap: dəyişmək
sweep: süpürmək
swim: üzmək
take: götürmək
take-medicine: dərman içmək
take-out: çıxarmaq
take-part: iştirak etmək
take-somewhere: aparmaq
take-time: çəkmək
take-transport: minmək
talk: söhbət etmək
taste-verb: dadmaq
teach: öyrətmək
teem: qaynaşmaq
tell: demək
tell-instruct: tapşırmaq
tend: meyilli olmaq
test-verb: sınamaq
thank: təşəkkür etmək
think: düşünmək
throw: atmaq
tidy-verb: yığışdırmaq
tie: bağlamaq
touch: toxunmaq
translate: tərcümə etmək
travel: səyahət etmək
treat-medically: müalicə etmək
trust: etibar etmək
try: çalışmaq
try-on: geyinib yoxlamaq
turn: dönmək
turn-back: geri qayıtmaq
turn-off: söndürmək
turn-out: məlum olmaq
underestimate: lazımınca qiymətləndirməmək
understand: başa düşmək
unpack: boşaltmaq
unplug: elektrikdən ayırmaq
unravel: açmaq
update: yeniləmək
use: istifadə etmək
value-verb: dəyər vermək
vanish: qeyb olmaq
vindicate: haqlı çıxarmaq
visit: baş çəkmək
wait: gözləmək
wake-up: oyanmaq
walk: piyada getmək
want: istəmək
warn: xəbərdarlıq etmək
wash: yumaq
waste: israf etmək
watch: baxmaq
weaken: zəiflətmək
wear: geyinmək
whisper: pıçıldamaq
win: qalib gəlmək
wish: arzulamaq
withdraw: geri çəkilmək
wonder: maraqlanmaq
work: işləmək
work-function: işləmək
worry: narahat olmaq
worry-someone: narahat etmək
write: yazmaq
yawn: əsnəmək
ability: qabiliyyət
accident: qəza
accountant: mühasib
accuracy: dəqiqlik
address: ünvan
admirer: pərəstişkar
advantage: üstünlük
advertising: reklam
advice: məsləhət
afternoon: günortadan sonra
agility: çeviklik
agreement: saziş
airline: aviaşirkət
airport: hava limanı
alarm-clock: zəngli saat
amateur: həvəskar
amazement: heyrət
amount: miqdar
animal: heyvan
ankle: topuq
annex: əlavə korpus
anniversary: ildönümü
anonymity: anonimlik
answer-noun: cavab
anthology: antologiya
anthropology: antropologiya
apartment: mənzil
apology: üzrxahlıq
applause: alqış
apple: alma
appliance: cihaz
applicant: ərizəçi
application: ərizə
appointment: qəbul
apprentice: şagird
apprenticeship: şagirdlik
april: aprel
aptitude: qabiliyyət
architect: memar
architecture: memarlıq
area: ərazi
argument-quarrel: mübahisə
armchair: kreslo
army: ordu
article: məqalə
artifact: artefakt
artist: rəssam
assistant: köməkçi
attention: diqqət
audience: tamaşaçılar
authenticity: həqiqilik
author: müəllif
back-body: bel
backpack: bel çantası
backup: ehtiyat nüsxə
bag: çanta
baker: çörəkçi
bakery: çörəkxana
balcony: balkon
bank: bank
banker: bankir
basement: zirzəmi
basket: səbət
bathroom: hamam
beach: çimərlik
beard: saqqal
bed: çarpayı
bedroom: yataq otağı
bee: arı
beginner: yeni başlayan
beginning: başlanğıc
behavior: davranış
bell: zəng
belongings: əşyalar
bench: skamya
beneficiary: varis
bestseller: bestseller
bicycle: velosiped
bill: hesab
biodiversity: biomüxtəliflik
biology: biologiya
birthday: ad günü
blanket: ədyal
blister: qabar
boat: qayıq
body: bədən
bone: sümük
book: kitab
booking: bron
border: sərhəd
boss: müdir
bottle: şüşə
bottom: dib
bouquet: gül dəstəsi
bowl: kasa
box: qutu
bracelet: qolbaq
branch: budaq
bread: çörək
breakfast: səhər yeməyi
brevity: yığcamlıq
bribe: rüşvət
bridge: körpü
brochure: broşür
budget: büdcə
building: bina
burglar: oğru
bus: avtobus
butter: kərə yağı
button: düymə
buyer: alıcı
cabbage: kələm
cable: kabel
cafe: kafe
cake: tort
calamity: fəlakət
calculation: hesablama
campaign: kampaniya
candidate: namizəd
candle: şam
canoe: kanoe
car: maşın
carpenter: dülgər
carrot: yerkökü
case: hal
castle: qala
cat: pişik
cave: mağara
ceiling: tavan
celebrity: məşhur adam
cellar: zirzəmi
cello: violonçel
century: əsr
chair: stul
change-noun: dəyişiklik
chapter: fəsil
character-story: obraz
cheese: pendir
cherry: albalı
chess: şahmat
child: uşaq
chimney: baca
chocolate: şokolad
circle: dairə
claim-noun: iddia
classroom: sinif
client: müştəri
climate: iqlim
clinic: klinika
clock: saat
closet: şkaf
closing-time: bağlanma vaxtı
coal: kömür
coast: sahil
coat: palto
coffee: qəhvə
cold-noun: soyuq
collaboration: əməkdaşlıq
collapse-noun: iflas
colleague: həmkar
collection: kolleksiya
color: rəng
commodity: əmtəə
communication: ünsiyyət
community: icma
companionship: yoldaşlıq
company: şirkət
compensation: kompensasiya
competition: yarış
complaint: şikayət
concern: qayğı
concert: konsert
conductor: dirijor
conference: konfrans
conference-room: iclas otağı
confidence: özünəinam
conjecture: güman
consternation: təlaş
constraint: məhdudiyyət
consultation: məsləhətləşmə
contest: müsabiqə
contract: müqavilə
contractor: podratçı
cook-noun: aşpaz
cookie: peçenye
cooking: aşpazlıq
copy: nüsxə
copy-imitation: surət
corner: tin
corporation: korporasiya
correlation: korrelyasiya
cost-noun: xərc
cottage: bağ evi
counsel: nəsihət
country: ölkə
countryside: kənd yeri
course-direction: gedişat
criterion: meyar
critic: tənqidçi
criticism: tənqid
crowd: izdiham
crumb: qırıntı
cup: fincan
curator: kurator
current-water: axın
curtain: pərdə
customer: müştəri
cyclist: velosipedçi
damage: zərər
data: məlumat
date: tarix
daughter: qız
dawn: sübh
day: gün
daytime: gündüz
debt: borc
decade: onillik
deceit: hiylə
decision: qərar
degree: dərəcə
delay: gecikmə
delivery: çatdırılma
demolition: söküntü
dentist: diş həkimi
deposit: beh
derision: istehza
desert: səhra
design: dizayn
desire: istək
desk: yazı masası
dessert: desert
diagram: sxem
difference: fərq
dinner: şam yeməyi
diploma: diplom
director: direktor
discount: endirim
discovery: kəşf
dishes: qab-qacaq
dismay: təşviş
dispute: mübahisə
doctor: həkim
document: sənəd
dog: it
doll: gəlincik
door: qapı
doubt-noun: şübhə
draft: qaralama
drawback: çatışmazlıq
drawing: rəsm
dress: don
driver: sürücü
drought: quraqlıq
drudgery: üzücü iş
duty: vəzifə
eagle: qartal
ear: qulaq
economy: iqtisadiyyat
editor: redaktor
egg: yumurta
electricity: elektrik
elephant: fil
elevator: lift
embassy: səfirlik
employee: işçi
employer: işəgötürən
end: son
ending: sonluq
energy: enerji
engine: mühərrik
engineer: mühəndis
english: ingilis dili
entrance: giriş
envelope: zərf
environment: ətraf mühit
equipment: avadanlıq
evening: axşam
evidence: dəlil
exam: imtahan
exhibition: sərgi
experience: təcrübə
experiment: eksperiment
expert: mütəxəssis
explanation: izah
explosion: partlayış
extent: dərəcə
extinction: nəsli kəsilmə
eye: göz
fabric: parça
face: üz
fact: fakt
factory: zavod
fame: şöhrət
family: ailə
farm: ferma
father: ata
fatigue: yorğunluq
fear: qorxu
fence: hasar
ferry: bərə
festival: festival
fever: qızdırma
field: tarla
figure-number: rəqəm
figure-person: qaraltı
final-match: final
finger: barmaq
fire-blaze: yanğın
firefighter: yanğınsöndürən
fireplace: buxarı
fish: balıq
flattery: yaltaqlıq
flavor: dad
flaw: qüsur
flight: reys
flood: daşqın
flower: gül
flute: fleyta
fog: duman
food: yemək
food-additive: qida əlavəsi
foot: ayaq
forecast: proqnoz
fossil: daşlaşmış qalıq
fountain: fəvvarə
friday: cümə
fridge: soyuducu
friend: dost
friendship: dostluq
fruit: meyvə
frustration: məyusluq
frying-pan: tava
furniture: mebel
future: gələcək
gale: tufan
gallery: qalereya
garage: qaraj
garden: bağ
gardener: bağban
garlic: sarımsaq
gate: darvaza
gem: qiymətli daş
genius: dahi
gift: hədiyyə
glasses: eynək
glove: əlcək
goalkeeper: qapıçı
goods: mal
goose: qaz
gourmet: qurman
graduation: məzun olma
grass: ot
grievance: narazılıq
guest: qonaq
guidebook: bələdçi kitabı
guitar: gitara
gym: idman zalı
habit: vərdiş
hand: əl
happiness: xoşbəxtlik
harbor: liman
hat: papaq
head: baş
headline: başlıq
heart: ürək
heating: istilik sistemi
hedge: kol çəpəri
helicopter: helikopter
helmet: dəbilqə
help-noun: kömək
hero: qəhrəman
hero-brave: qəhrəman
heroine: qadın qəhrəman
highway: magistral yol
hill: təpə
holiday: bayram
home: ev
honey: bal
hospital: xəstəxana
hostel: hostel
hotel: otel
hour: saat
house: ev
hunger: aclıq
husband: ər
hypothesis: fərziyyə
ice: buz
ice-cream: dondurma
idea: fikir
idiosyncrasy: qəribəlik
illness: xəstəlik
income: gəlir
infection: infeksiya
ingredient: ərzaq
inheritance: miras
injustice: ədalətsizlik
insect: həşərat
inside: iç
inspection: yoxlama
instrument: alət
insurance: sığorta
intention: niyyət
interest-money: faiz
intermediary: vasitəçi
intuition: intuisiya
investigation: araşdırma
investor: investor
invoice: hesab-faktura
iron: dəmir
island: ada
itinerary: marşrut
jacket: gödəkçə
jam: mürəbbə
jargon: jarqon
jazz: caz
job: iş
job-interview: müsahibə
journalism: jurnalistika
journalist: jurnalist
journey: səyahət
joy: sevinc
judge-contest: münsif
judgment: mühakimə
juice: şirə
key: açar
kind: növ
kitchen: mətbəx
kitten: pişik balası
knack: səriştə
knife: bıçaq
laboratory: laboratoriya
lack-noun: çatışmazlıq
ladder: nərdivan
lake: göl
landlady: ev sahibəsi
landlord: ev sahibi
language: dil
lap: qucaq
laptop: noutbuk
lawyer: vəkil
leak-noun: sızma
lease: kirayə müqaviləsi
lecture: mühazirə
lesson: dərs
letter: məktub
lettuce: kahı
library: kitabxana
life: həyat
light: işıq
light-lamp: işıq
lighting: işıqlandırma
likelihood: ehtimal
list: siyahı
loan: kredit
logo: loqo
loss: itki
luck: bəxt
luggage: baqaj
malfunction: nasazlıq
malice: qərəz
man: kişi
manager: menecer
manufacturer: istehsalçı
manuscript: əlyazma
map: xəritə
marathon: marafon
mark: iz
market: bazar
marriage: evlilik
masterpiece: şah əsər
material: material
matter: məsələ
meadow: çəmən
meal: yemək
meaning: məna
meat: ət
mechanic: usta
mechanism: mexanizm
medal: medal
medication: dərman
medicine: dərman
meeting: iclas
melody: melodiya
memory: yaddaş
memory-recollection: xatirə
menu: menyu
merger: birləşmə
merit: məziyyət
message: mesaj
method: üsul
methodology: metodologiya
microscope: mikroskop
middle: orta
midnight: gecəyarısı
milk: süd
mill: dəyirman
millionaire: milyonçu
mind: zehin
minute: dəqiqə
mirror: güzgü
mistake: səhv
misunderstanding: anlaşılmazlıq
mixture: qarışıq
model-original: prototip
moment: an
monday: bazar ertəsi
money: pul
month: ay
moonlight: ay işığı
morning: səhər
mother: ana
motorcycle: motosiklet
mountain: dağ
mountaineer: alpinist
mouse: siçan
mouth: ağız
movie: film
museum: muzey
mushroom: göbələk
music: musiqi
musical-instrument: musiqi aləti
mystery: sirr
name: ad
nap: mürgü
necessity: zərurət
necklace: boyunbağı
neighbor: qonşu
neighborhood: məhəllə
news: xəbər
newspaper: qəzet
night: gecə
noise: səs
noon: günorta
north: şimal
nose: burun
nostalgia: nostalji
note: qeyd
novel: roman
number: nömrə
nurse: tibb bacısı
object: əşya
obligation: öhdəlik
ocean: okean
offer-noun: təklif
office: ofis
old-age: qocalıq
older-brother: böyük qardaş
olive: zeytun
onion: soğan
opinion: rəy
optimist: optimist
option: variant
orchard: meyvə bağı
orchestra: orkestr
origin: mənşə
outcome: nəticə
outset: əvvəl
outside: bayır
owl: bayquş
package: bağlama
page: səhifə
pain: ağrı
painting: tablo
pan: tava
pancake: blin
panorama: mənzərə
parasite: parazit
parent: valideyn
park: park
parrot: tutuquşu
part: hissə
participant: iştirakçı
party: qonaqlıq
party-contract: tərəf
passenger: sərnişin
passport: pasport
past-noun: keçmiş
pasta: makaron
path: cığır
patience: səbir
patient: xəstə
payment: ödəniş
peach: şaftalı
peanut: yerfındığı
pear: armud
peasant: kəndli
pedestrian: piyada
pencil: karandaş
peninsula: yarımada
pension: pensiya
people: insanlar
person: adam
pessimist: pessimist
pharmacy: aptek
philanthropist: xeyriyyəçi
phone: telefon
photo: şəkil
piano: piano
picnic: piknik
pie: piroq
piece: tikə
pigeon: göyərçin
pill: həb
pine-tree: şam ağacı
pineapple: ananas
pizza: pizza
place: yer
plan: plan
plane: təyyarə
planet: planet
plant: bitki
plastic: plastik
plate: boşqab
platform: platforma
plumber: santexnik
plumbing: su boruları
population: əhali
porch: artırma
portrait: portret
possibility: imkan
postcard: açıqca
posterity: gələcək nəsillər
pot: qazan
potato: kartof
precision: dəqiqlik
preconception: qərəzli fikir
predecessor: sələf
presentation: təqdimat
price: qiymət
printer: printer
prize: mükafat
problem: problem
procedure: prosedur
profession: peşə
professional-noun: peşəkar
professor: professor
profit: mənfəət
profitability: gəlirlilik
progress: irəliləyiş
project: layihə
proof: sübut
proposal: təklif
proposition: təklif
publisher: naşir
pumpkin: balqabaq
puppy: küçük
purpose: məqsəd
qualm: tərəddüd
queen: kraliça
question: sual
radiator: radiator
rain: yağış
rainbow: göyqurşağı
raincoat: plaş
reader: oxucu
reason: səbəb
reassurance: təsəlli
receipt: qəbz
recipe: resept
recluse: guşənişin
reconciliation: barışıq
refrigerator: soyuducu
refund: geri ödəniş
region: bölgə
remark: irad
remorse: peşmanlıq
removal: çıxarılma
rent-noun: kirayə haqqı
repair-noun: təmir
report: hesabat
reproach: məzəmmət
requirement: tələb
research: tədqiqat
researcher: tədqiqatçı
resemblance: oxşarlıq
reservation: bron
resident: sakin
resilience: mətanət
resource: resurs
restaurant: restoran
restoration: bərpa
restroom: tualet
result: nəticə
rice: düyü
rift: ixtilaf
right-entitlement: hüquq
ring: üzük
risk: risk
river: çay
road: yol
rock: daş
room: otaq
roommate: otaq yoldaşı
route: marşrut
routine: rejim
rug: xalça
rule: qayda
rumor: şayiə
runner: qaçışçı
sacrifice: fədakarlıq
safety: təhlükəsizlik
sailor: dənizçi
salad: salat
salary: maaş
sale: satış
salt: duz
sample: nümunə
sandal: səndəl
sandwich: sendviç
sarcasm: kinayə
saturday: şənbə
sauce: sous
savings: əmanət
scarf: şərf
schedule: qrafik
scholarship: təqaüd
school: məktəb
science: elm
scientist: alim
scooter: moped
screenplay: ssenari
seat: yer
second-time: saniyə
seed: toxum
seedling: şitil
seller: satıcı
seminar: seminar
sequel: davam
service-transport: reys
setback: uğursuzluq
shame: xəcalət
share-stock: səhm
shelf: rəf
shift: növbə
ship: gəmi
shirt: köynək
shoe: ayaqqabı
shoelace: ayaqqabı bağı
shower: duş
side: tərəf
side-effect: əlavə təsir
silence: sükut
silhouette: siluet
simplicity: sadəlik
situation: vəziyyət
sketch: eskiz
sketchbook: rəsm albomu
sleep-noun: yuxu
slice: dilim
smell-noun: qoxu
smile-noun: təbəssüm
snail: ilbiz
snowstorm: çovğun
soap: sabun
soccer: futbol
sofa: divan
soil: torpaq
solitude: tənhalıq
solution: həll yolu
son: oğul
song: mahnı
sorrow: kədər
soul: ruh
soup: şorba
south: cənub
souvenir: suvenir
species: növ
specimen: nümunə
speech: çıxış
spelling: orfoqrafiya
spice: ədviyyat
spider: hörümçək
spontaneity: sərbəstlik
spoon: qaşıq
spoonful: qaşıq
spring: yaz
stain: ləkə
staircase: pilləkən
stairs: pilləkən
stamina: dözümlülük
star: ulduz
state: vəziyyət
station: vağzal
steel: polad
stew: raqu
stomachache: qarın ağrısı
store: mağaza
storm: fırtına
story: hekayə
stove: plitə
stranger: yad adam
street: küçə
strength: güc
stress: stres
strong-point: güclü tərəf
student: tələbə
studio: studiya
study-noun: tədqiqat
subordinate: tabelikdə olan işçi
subsidy: subsidiya
subtitle: altyazı
suburb: şəhərətrafı
success: uğur
sugar: şəkər
suit: kostyum
suitcase: çamadan
summer: yay
summit: zirvə
sunday: bazar günü
sunrise: günəşin doğması
sunset: qürub
supplier: təchizatçı
suspension: dayandırılma
sweater: sviter
synopsis: xülasə
table: masa
tactic: taktika
talent: istedad
task: tapşırıq
taxi: taksi
tea: çay
teacher: müəllim
tear: göz yaşı
technical-drawing: çertyoj
telescope: teleskop
temptation: şirnikmə
tenacity: əzm
tenant: kirayəçi
tennis: tennis
terms: şərtlər
terrace: terras
terrain: relyef
theater: teatr
theory: nəzəriyyə
thermometer: termometr
thesis: diplom işi
thief: oğru
thing: şey
thirst: susuzluq
ticket: bilet
tide: qabarma-çəkilmə
time: vaxt
time-occasion: dəfə
times-period: dövr
timidity: cəsarətsizlik
tomato: pomidor
tone: ton
top: üst
tourist: turist
towel: dəsmal
town: şəhər
traffic: nəqliyyat
traffic-light: svetofor
train: qatar
tram: tramvay
traveler: səyyah
tree: ağac
trifle: xırda şey
trip: səfər
truck: yük maşını
trust-noun: etimad
truth: həqiqət
tuesday: çərşənbə axşamı
tulip: dağlaləsi
tunnel: tunel
umbrella: çətir
university: universitet
use-benefit: fayda
vaccine: peyvənd
valley: vadi
value: dəyər
van: furqon
vase: güldan
vegetable: tərəvəz
vegetation: bitki örtüyü
ventilation: havalandırma
verge: astana
vicinity: ətraf
village: kənd
villager: kənd sakini
vinegar: sirkə
violet: bənövşə
violin: skripka
virtuoso: virtuoz
visa: viza
visit-noun: ziyarət
visitor: ziyarətçi
voice: səs
volcano: vulkan
volunteer: könüllü
wage: əməkhaqqı
wait-noun: gözləmə
waiter: ofisiant
walk-noun: gəzinti
wallet: pulqabı
warning: xəbərdarlıq
washing-machine: paltaryuyan maşın
watch-noun: qol saatı
water: su
waterfall: şəlalə
waterfront: sahil
wave: dalğa
way: tərz
way-route: yol
website: sayt
wedding: toy
wedding-dress: gəlinlik
weed: alaq otu
week: həftə
whale: balina
wheat: buğda
wife: arvad
wildflower: çöl çiçəyi
wind: külək
window: pəncərə
winner: qalib
winter: qış
woman: qadın
wood: taxta
word: söz
work-noun: iş
worker: fəhlə
workshop: emalatxana
world: dünya
wound: yara
wrist: bilək
writer: yazıçı
yacht: yaxta
year: il
yoga: yoqa
younger-sister: kiçik bacı
youth: gənclik
zoology: zoologiya
able: qadir
absurd: cəfəng
accustomed: öyrəşmiş
additional: əlavə
affordable: münasib
afraid: qorxan
aghast: dəhşətə gəlmiş
allergic: allergiyalı
alone: tək
ancient: qədim
annual: illik
antique: əntiq
apprehensive: nigaran
arduous: məşəqqətli
asleep: yatmış
astonished: heyrətlənmiş
austere: təmtəraqsız
averse: əleyhinə
bad: pis
beautiful: gözəl
big: böyük
black: qara
blue: göy
brave: cəsur
bright: işıqlı
brown: qəhvəyi
bureaucratic: bürokratik
busy: məşğul
callous: daşürəkli
candid: səmimi
certain: əmin
cheap: ucuz
chilly: sərin
clean: təmiz
clear: aydın
close-adj: yaxın
closed: bağlı
coastal: sahilyanı
cognitive: koqnitiv
cold: soyuq
comfortable: rahat
conciliatory: barışdırıcı
conscientious: vicdanlı
contemporary: müasir
contractual: müqavilə üzrə
convenient: əlverişli
convinced: əmin
correct: düzgün
counterproductive: əks təsirli
cozy: rahat
credible: inandırıcı
crowded: basırıq
curious: maraqlanan
cynical: sinik
daily: gündəlik
dangerous: təhlükəli
daunting: qorxuducu
dear: əziz
delicious: dadlı
delighted: məmnun
demanding: tələbkar
dense: sıx
derelict: baxımsız
detailed: ətraflı
detrimental: zərərli
different: fərqli
difficult: çətin
disparaging: alçaldıcı
distant: uzaq
dry: quru
durable: davamlı
easy: asan
eccentric: əcaib
elaborate: incə işlənmiş
elated: sevincək
elderly: yaşlı
elegant: zərif
embarrassed: pərt
eminent: görkəmli
empty: boş
energetic: enerjili
enormous: nəhəng
entitled: hüququ olan
ephemeral: ötəri
ethical: etik
exhausted: əldən düşmüş
exhausting: yorucu
expensive: baha
experienced: təcrübəli
extra: əlavə
fake: saxta
familiar: tanış
famous: məşhur
fascinating: valehedici
faulty: nasaz
favorite: sevimli
ferocious: azğın
financial: maliyyə
fine-acceptable: məqbul
first: ilk
fixed: sabit
flexible: çevik
forgetful: huşsuz
forlorn: kimsəsiz
formal: rəsmi
former-first: birinci
formidable: əzəmətli
free-of-charge: pulsuz
fresh: təzə
fried: qızardılmış
full: dolu
furious: qəzəbli
future-adj: gələcək
generous: səxavətli
gentle: mülayim
genuine: həqiqi
glad: şad
gloomy: qaşqabaqlı
good: yaxşı
great-degree: böyük
green: yaşıl
haphazard: nizamsız
happy: xoşbəxt
harmless: zərərsiz
haughty: təkəbbürlü
heavy: ağır
heavy-intense: güclü
helpful: faydalı
heroic: qəhrəmancasına
high: yüksək
horrible: dəhşətli
hostile: düşməncəsinə
hot: isti
huge: nəhəng
human: insani
hungry: ac
icy: buz kimi
immense: hədsiz
impeccable: qüsursuz
imperceptible: hiss olunmayan
impossible: qeyri-mümkün
independent: müstəqil
indignant: hiddətli
inexcusable: bağışlanmaz
infallible: yanılmaz
ingenious: dahiyanə
inscrutable: müəmmalı
insensitive: nəzakətsiz
insightful: dərin mənalı
ironic: istehzalı
isolated: təcrid olunmuş
knowledgeable: bilikli
large: iri
last: son
last-previous: keçən
lasting: uzunömürlü
late: gec
latter: ikinci
lazy: tənbəl
likely: ehtimal olunan
limitless: hüdudsuz
local: yerli
lonely: tənha
long: uzun
lost: azmış
loud: uca
low: aşağı
ludicrous: gülünc
lyrical: lirik
magnanimous: alicənab
magnificent: möhtəşəm
main: əsas
married: evli
meager: cüzi
medieval: orta əsrlərə aid
melancholy: qəmgin
meteorological: meteoroloji
methodical: sistemli
meticulous: dəqiq
mild: yüngül
mistaken: yanılmış
modern: müasir
modest-small: az
monotonous: yeknəsəq
monthly: aylıq
naive: sadəlövh
narrow: dar
near-adj: yaxın
necessary: zəruri
negligible: cüzi
new: yeni
next: gələn
nice: qəşəng
noisy: səs-küylü
numb: keyimiş
obliged: borclu
offended: incik
old: köhnə
only-adj: yeganə
optimistic: nikbin
opulent: dəbdəbəli
orange-color: narıncı
ornate: naxışlı
outmoded: köhnəlmiş
painstaking: zəhmətli
paramount: ən vacib
perceptive: fəhmli
perfect: mükəmməl
phenomenal: fenomenal
plain: sadə
plausible: ağlabatan
pleasant: xoş
poisonous: zəhərli
popular: populyar
possible: mümkün
precious: qiymətli
prestigious: nüfuzlu
profound: dərin
prohibitive: hədsiz baha
prone: meyilli
proud: qürurlu
public: ictimai
punctual: dəqiq
quiet: sakit
rare: nadir
raw: çiy
ready: hazır
realistic: real
reasonable: münasib
red: qırmızı
refreshing: təravətləndirici
regular: müntəzəm
reliable: etibarlı
relieved: rahatlanmış
remarkable: diqqətəlayiq
resounding: gurultulu
retired: təqaüdçü
rickety: laxlayan
right-person: haqlı
rural: kənd
safe: təhlükəsiz
salty: duzlu
same: eyni
sarcastic: kinayəli
satisfied: razı
scared: qorxmuş
second: ikinci
sedentary: oturaq
sensible: ağıllı
sentimental: mənəvi
serious: ciddi
sharp: iti
short: qısa
sick: xəstə
small: kiçik
smooth: hamar
soft: yumşaq
solar: günəş
sole: yeganə
solitary: tənha
spacious: geniş
spare: ehtiyat
special: xüsusi
spicy: acılı
spontaneous: spontan
steep: dik
still-motionless: hərəkətsiz
strange: qəribə
stray: sahibsiz
stressful: gərgin
strict: sərt
stringent: ciddi
structural: struktur
stuffy: havasız
suburban: şəhərətrafı
superficial: səthi
superfluous: artıq
surprised: təəccüblənmiş
tacit: sözsüz
tactful: nəzakətli
talented: istedadlı
tall: hündür
technical: texniki
tedious: cansıxıcı
third: üçüncü
thoughtful: qayğıkeş
timid: cəsarətsiz
tiny: balaca
tired: yorğun
touched: mütəəssir
tranquil: dinc
treacherous: xatalı
true: doğru
unable: bacarmayan
unaware: xəbərsiz
uncanny: heyrətamiz
unemployed: işsiz
unequivocal: birmənalı
unexpected: gözlənilməz
unlikely: az ehtimal olunan
unnerving: narahatedici
unusual: qeyri-adi
upset: dilxor
urban: şəhər
urgent: təcili
useful: faydalı
useless: faydasız
warm: isti
wary: ehtiyatlı
wealthy: varlı
well-paid: yüksək maaşlı
white: ağ
whole: bütün
wild: vəhşi
wise: müdrik
wooden: taxta
worth: layiq
young: gənc
abroad: xaricdə
admittedly: düzdür
again: yenə
ahead: irəlidə
all-the-more: daha da
almost: az qala
already: artıq
always: həmişə
anyway: onsuz da
at-first: əvvəlcə
at-least: heç olmasa
at-that-time: o vaxt
away: uzağa
back: geri
barely: güclə
beforehand: əvvəlcədən
bravely: cəsarətlə
by-mistake: səhvən
calmly: sakitcə
carefully: diqqətlə
clearly: aydın
completely: tamamilə
confidently: inamla
constantly: daim
correctly: düzgün
desperately: son dərəcə
differently: başqa cür
diligently: səylə
earlier: daha tez
early: tez
easily: asanlıqla
enormously: hədsiz dərəcədə
entirely: tam
eventually: axırda
ever: heç
everywhere: hər yerdə
exactly: dəqiq
far: uzaq
fiercely: şiddətlə
finally: nəhayət
first-adv: əvvəlcə
first-time: ilk dəfə
fluently: sərbəst
for-free: pulsuz
formerly: əvvəllər
frankly: açığı
generally: adətən
generously: səxavətlə
gently: ehmalca
gladly: məmnuniyyətlə
happily: sevinclə
hard-adv: səylə
hardly: güclə
hardly-ironic: çətin ki
heavily: bərk
here: burada
high-adv: yüksəkdə
hysterically: dəli kimi
immediately: dərhal
in-detail: ətraflı
in-person: şəxsən
incidentally: yeri gəlmişkən
indefinitely: qeyri-müəyyən müddətə
inside-adv: içəridə
instinctively: qeyri-ixtiyari
irrevocably: həmişəlik
just: indicə
last-night: dünən gecə
late-adv: gec
later: sonra
legally: qanunən
long-ago: çoxdan
long-time: uzun müddət
loudly: bərkdən
necessarily: mütləq
nervously: həyəcanla
never: heç vaxt
nevertheless: yenə də
normally: adətən
notoriously: hamıya bəlli olduğu kimi
now: indi
of-course: əlbəttə
often: tez-tez
on-reflection: yaxşı düşünəndə
on-time: vaxtında
once: bir dəfə
once-formerly: vaxtilə
one-day: bir gün
online: onlayn
outdoors: açıq havada
outside-adv: bayırda
overnight: bir gecədə
patiently: səbirlə
perhaps: bəlkə
precisely: məhz
probably: yəqin ki
proudly: fəxrlə
quickly: tez
quietly: yavaşca
quite-possibly: çox güman ki
rarely: nadir hallarda
rather: xeyli
really: həqiqətən
reluctantly: könülsüz
respectively: müvafiq olaraq
right-direction: sağa
secretly: gizlicə
seldom: az-az
significantly: əhəmiyyətli dərəcədə
silently: dinməzcə
simply: sadəcə
slightly: azca
slowly: yavaş
smugly: özündənrazı halda
sometimes: bəzən
somewhat: bir qədər
soon: tezliklə
still: hələ də
substantially: xeyli
suddenly: birdən
sufficiently: yetərincə
surreptitiously: xəlvətcə
terribly: yaman
there: orada
today: bu gün
together: birlikdə
tomorrow: sabah
tonight: bu axşam
twice: iki dəfə
unfortunately: təəssüf ki
unusually: qeyri-adi dərəcədə
upstairs: yuxarıda
usually: adətən
warmly: hərarətlə
well: yaxşı
wholly: bütünlüklə
wistfully: həsrətlə
yesterday: dünən
yet: hələ
