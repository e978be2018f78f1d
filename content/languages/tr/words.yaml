mia: Mia
ms-novak: Bayan Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Bay Silva
omar: Omar
tom: Tom
cairo: Kahire
canada: Kanada
india: Hindistan
paris: Paris
tokyo: Tokyo
a-few: birkaç
a-little: biraz
about: hakkında
about-to: üzere
across: baştan başa
after: sonra
against: karşı
ago: önce
all: bütün
along: boyunca
also: de
although: rağmen
among: arasında
and: ve
any: herhangi bir
anyone: herhangi biri
anything: herhangi bir şey
anything-but: hiç de
around: etrafında
as: olarak
as-if: sanki
as-long-as: sürece
as-soon-as: "-r … -mez"
at: "-de"
because: çünkü
because-of: yüzünden
before: önce
behind: arkasında
between: arasında
both: hem
but: ama
but-rather: aksine
by: tarafından
congratulations: tebrikler
despite: rağmen
down: aşağı
during: sırasında
each-other: birbiri
eight: sekiz
either: ya
enough: yeterince
even: bile
even-if: "-se bile"
every: her
everyone: herkes
everything: her şey
excuse-me: affedersiniz
far-from: şöyle dursun
few: az
five: beş
for: için
for-duration: boyunca
forty: kırk
four: dört
from: "-den"
he: o
her: onun
his: onun
how: nasıl
how-long: ne kadar
how-many: kaç
how-much: ne kadar
however: ancak
i: ben
if: eğer
in: "-de"
in-accordance-with: uyarınca
in-case: ihtimaline karşı
in-front: önünde
in-terms-of: açısından
in-view-of: göz önüne alınarak
instead-of: yerine
into: içine
it: o
its: onun
judging-by: bakılırsa
just-as: nasıl ki
least: en az
less: daha az
let-alone: bırakın
like-similar: gibi
little-amount: az
many: birçok
million: milyon
more: daha
most: en
much: çok
my: benim
near: yakınında
neither: ne
next-to: yanında
nine: dokuz
no: hayır
no-matter: fark etmez
no-sooner: "-r … -mez"
nobody: kimse
none: hiç
nor: ne de
not: değil
nothing: hiçbir şey
oclock: saat
of: "-in"
on: üstünde
on-condition-that: şartıyla
one: bir
one-general: insan
only: sadece
or: ya da
other: başka
otherwise: yoksa
our: bizim
out: dışarı
outside-of: dışında
over: üzerinde
owing-to: nedeniyle
own: kendi
please: lütfen
plenty: bol
provided-that: koşuluyla
self: kendi
several: birkaç
she: o
since: beri
six: altı
so: bu yüzden
so-degree: o kadar
so-that: için
some: bazı
someone: biri
something: bir şey
sorry: özür dilerim
such: böyle
ten: on
than: "-den"
thank-you: teşekkürler
that: o
that-clause: ki
their: onların
then: sonra
they: onlar
thirty: otuz
this: bu
three: üç
through: içinden
throughout: boyunca
thus: öyle
to: "-e"
too: fazla
toward: doğru
twelve: on iki
twenty: yirmi
two: iki
under: altında
unless: "-medikçe"
until: kadar
up: yukarı
very: çok
we: biz
what: ne
whatever: her ne
when: ne zaman
when-link: "-diği zaman"
where: nerede
where-from: nereden
where-link: "-diği yer"
where-to: nereye
whereas: ise
wherever: her nerede
whether: olup olmadığı
which: hangi
whichever: her hangisi
while: iken
who: kim
whoever: her kim
whose: kimin
whose-link: ki onun
why: neden
with: ile
with-all-due-respect: saygısızlık etmek istemem
with-regard-to: ilişkin
within: içinde
without: olmadan
yes: evet
you: sen
you-plural: siz
your: senin
abhor: nefret etmek
accept: kabul etmek
accrue: tahakkuk etmek
act: davranmak
add: eklemek
adhere: riayet etmek
admire: hayran olmak
admit: itiraf etmek
adore: bayılmak
affect: etkilemek
afford: parası yetmek
agree-consent: razı olmak
alleviate: hafifletmek
allot: ayırmak
analyze: analiz etmek
announce: duyurmak
answer: cevap vermek
apologize: özür dilemek
appear: belirmek
appreciate: minnettar olmak
argue: tartışmak
arise: doğmak
arrest: tutuklamak
arrive: varmak
ask: sormak
ask-for: istemek
ask-request: rica etmek
attack: saldırmak
attend: katılmak
attract: çekmek
automate: otomatikleştirmek
avoid: kaçınmak
babysit: çocuk bakmak
bake: fırında pişirmek
bark: havlamak
be: olmak
become: olmak
beg: yalvarmak
begin: başlamak
believe: inanmak
belong: ait olmak
bequeath: miras bırakmak
blame: suçlamak
blow: esmek
boil: haşlamak
book-verb: ayırtmak
borrow: ödünç almak
break-down: bozulmak
break-intransitive: kırılmak
bring: getirmek
brood: kara kara düşünmek
build: inşa etmek
burn: yakmak
burn-intransitive: yanmak
buy: almak
call: aramak
call-name: demek
calm-verb: sakinleştirmek
can: "-ebilmek"
cancel: iptal etmek
carry: taşımak
catch: yakalamak
catch-fire: tutuşmak
catch-transport: yetişmek
cause: yol açmak
celebrate: kutlamak
change: değiştirmek
change-intransitive: değişmek
change-mind: fikir değiştirmek
charge-battery: şarj etmek
cheat-swindle: dolandırmak
check: kontrol etmek
chew: çiğnemek
choose: seçmek
chop: doğramak
clap: alkışlamak
clean-verb: temizlemek
clear-disperse: dağılmak
climb: tırmanmak
close: kapatmak
clutch: sımsıkı tutmak
collaborate: iş birliği yapmak
collect: biriktirmek
collide: çarpışmak
come: gelmek
commute: işe gidip gelmek
compare: karşılaştırmak
complain: şikâyet etmek
complicate: zorlaştırmak
comply: uymak
concede: kabul etmek
concentrate: odaklanmak
conclude: sonucuna varmak
condone: göz yummak
confess: itiraf etmek
confide: içini dökmek
confirm: onaylamak
confuse-mix-up: karıştırmak
consider: değerlendirmek
consider-regard: saymak
consult: danışmak
contain: içermek
continue: devam etmek
cook: pişirmek
cooperate: iş birliği yapmak
cost: tutmak
cough: öksürmek
crawl: sürünmek
create: oluşturmak
creep: usulca ilerlemek
criticize: eleştirmek
cross: geçmek
cry: ağlamak
cut: kesmek
damage-verb: hasar vermek
dance: dans etmek
daydream: hayallere dalmak
deceive: aldatmak
decide: karar vermek
decline: geri çevirmek
decorate: süslemek
deliver: teslim etmek
demand: talep etmek
demolish: yıkmak
depend: bağlı olmak
deprive: mahrum etmek
descend: inmek
describe: anlatmak
design-verb: tasarlamak
destroy: mahvetmek
die: ölmek
diminish: azalmak
dine: yemek yemek
disappear: kaybolmak
discover: keşfetmek
discuss: görüşmek
disperse: dağılmak
do: yapmak
donate: bağışlamak
draw: çizmek
drink: içmek
drive: araba kullanmak
drown: boğulmak
dye: boyamak
eat: yemek
ebb: çekilmek
echo-verb: yankılanmak
edit: yayıma hazırlamak
emulate: örnek almak
end-verb: bitmek
enter: girmek
estimate: tahmin etmek
evoke: canlandırmak
exaggerate: abartmak
examine: incelemek
excuse-verb: mazur göstermek
exist: var
exit: çıkmak
expect: beklemek
expire: süresi dolmak
explain: açıklamak
express: dile getirmek
fabricate: uydurmak
fail: başarısız olmak
fail-to: yapmamak
fall: düşmek
fall-asleep: uyuyakalmak
fear-verb: korkmak
feed: beslemek
feel: hissetmek
feign: numara yapmak
fight: mücadele etmek
finance-verb: finanse etmek
find: bulmak
finish: bitirmek
finish-rank: dereceye girmek
fish-verb: balık tutmak
fit: uymak
fix: onarmak
flatter: pohpohlamak
flicker: titremek
flourish: serpilmek
fluctuate: dalgalanmak
fly: uçmak
follow: takip etmek
follow-advice: uymak
follow-logically: sonucu çıkmak
forfeit: kaybetmek
forget: unutmak
forgive: affetmek
formulate: ifade etmek
frown: kaşlarını çatmak
fry: kızartmak
fulfill: yerine getirmek
gasp: nefesi kesilmek
gather: toplanmak
gaze: uzun uzun bakmak
get: almak
giggle: kıkırdamak
give: vermek
gnaw: kemirmek
go: gitmek
go-out: dışarı çıkmak
go-shopping: alışverişe çıkmak
grab: kavramak
grow: büyümek
grow-up: büyümek
grumble: söylenmek
haggle: pazarlık etmek
hand-out: dağıtmak
hand-verb: uzatmak
hang: asılı durmak
happen: olmak
harm-verb: zarar vermek
hate: nefret etmek
have: sahip olmak
hear: duymak
help: yardım etmek
herald: habercisi olmak
hesitate: tereddüt etmek
hinder: engellemek
hire: işe almak
hit: vurmak
hold: tutmak
hold-event: düzenlemek
honk: korna çalmak
huddle: birbirine sokulmak
hug: sarılmak
hunt: avlanmak
hurt-injure: incitmek
identify: tespit etmek
ignore: görmezden gelmek
include: içermek
influence-verb: etkilemek
inherit: miras almak
insist: ısrar etmek
inspire: ilham vermek
interrupt: sözünü kesmek
interview-verb: röportaj yapmak
invite: davet etmek
iron-verb: ütülemek
itch: kaşınmak
keep: saklamak
keep-store: tutmak
kiss: öpmek
knit: örmek
know: bilmek
know-person: tanımak
lack: yoksun olmak
lament: ağıt yakmak
land-verb: inmek
last-verb: sürmek
laugh: gülmek
lead-to: yol açmak
learn: öğrenmek
leave: ayrılmak
leave-behind: bırakmak
leave-in-state: bırakmak
lend: ödünç vermek
let: izin vermek
lie: yatmak
like: sevmek
listen: dinlemek
live: yaşamak
lock: kilitlemek
look: bakmak
look-for: aramak
look-seem: görünmek
lose: kaybetmek
lose-game: yenilmek
love: çok sevmek
maintain: bakımını yapmak
make: yapmak
manage: başarmak
march-verb: uygun adım yürümek
may: "-ebilmek"
may-allowed: "-ebilmek"
mean: anlamına gelmek
measure: ölçmek
mediate: ara buluculuk yapmak
meet: buluşmak
meet-satisfy: karşılamak
melt: erimek
mention: söz etmek
misplace: yanlış yere koymak
miss: kaçırmak
miss-event: kaçırmak
misunderstand: yanlış anlamak
move: kıpırdamak
multiply: çoğalmak
must: zorunda olmak
must-deduction: olmalı
need: ihtiyacı olmak
neglect: ihmal etmek
nod: başını sallamak
notice: fark etmek
obey: uymak
offend: gücendirmek
offer: teklif etmek
open: açmak
order: sipariş etmek
outweigh: ağır basmak
overestimate: gözünde büyütmek
oversee: denetlemek
own-verb: sahip olmak
pack: toplamak
paint: boyamak
pass: geçmek
pass-exam: geçmek
pay: ödemek
peel: soymak
perch: tünemek
pin-verb: iğnelemek
plan-verb: planlamak
play: oynamak
play-music: çalmak
plummet: çakılmak
plunge: dalmak
portray: betimlemek
postpone: ertelemek
pounce: atılmak
pound-beat: küt küt atmak
practice-verb: pratik yapmak
praise: övmek
prefer: tercih etmek
prepare: hazırlamak
press: basmak
print: basmak
prolong: uzatmak
promise: söz vermek
pronounce: telaffuz etmek
protect: korumak
prove: kanıtlamak
provoke: yol açmak
publish: yayımlamak
pull: çekmek
push: itmek
put: koymak
rain-verb: yağmur yağmak
raise: artırmak
raise-question: gündeme getirmek
reach: ulaşmak
read: okumak
realize: fark etmek
reassure: içini rahatlatmak
rebuild: yeniden inşa etmek
rebuke: azarlamak
receive: almak
recognize: tanımak
recommend: tavsiye etmek
reduce: azaltmak
refund-verb: iade etmek
refuse: reddetmek
register: kaydolmak
regret: üzülmek
reject: reddetmek
relax: rahatlamak
rely: muhtaç olmak
remain: kalmak
remember: hatırlamak
reminisce: yâd etmek
remove: kaldırmak
renew: yenilemek
renovate: yenilemek
rent-verb: kiralamak
repair: tamir etmek
repay: geri ödemek
reply: cevap vermek
report-verb: bildirmek
require: gerektirmek
rescue: kurtarmak
resent: içerlemek
resign: istifa etmek
respect-verb: saygı duymak
respond: karşılık vermek
return: dönmek
revise: gözden geçirmek
ring-verb: çalmak
rise: artmak
rub: ovuşturmak
ruin: mahvetmek
rumble: gümbürdemek
run: koşmak
run-away: kaçmak
rush-in: içeri dalmak
rustle: hışırdamak
sacrifice-verb: fedakârlık yapmak
sail: yelken açmak
save: kurtarmak
save-economize: tasarruf etmek
save-money: biriktirmek
say: söylemek
scrutinize: titizlikle incelemek
search: aramak
search-through: didik didik aramak
see: görmek
seem: görünmek
sell: satmak
send: göndermek
serve: servis etmek
set-clock: ayarlamak
share: paylaşmak
shave: tıraş olmak
shimmer: ışıldamak
should: "-meli"
shout: bağırmak
show: göstermek
shrink: küçülmek
sigh: iç çekmek
sign: imzalamak
sing: şarkı söylemek
singe: hafifçe yakmak
sink-verb: batmak
sit: oturmak
sit-down: oturmak
skew: çarpıtmak
sleep: uyumak
smell: kokmak
smile: gülümsemek
snore: horlamak
solve: çözmek
sound-verb: kulağa gelmek
speak: konuşmak
speculate: tahmin yürütmek
spend: harcamak
spend-time: geçirmek
sprout: filizlenmek
squander: çarçur etmek
stand: durmak
stand-up: ayağa kalkmak
stare: bakakalmak
start: başlamak
stay: kalmak
steal: çalmak
step-verb: basmak
stipulate: şart koşmak
stir: karıştırmak
stop: durmak
stop-doing: bırakmak
study: okumak
submit: teslim etmek
subsidize: mali destek sağlamak
substantiate: doğrulamak
succeed: başarılı olmak
succumb: yenik düşmek
suffer: çekmek
suffice: yetmek
suggest: önermek
support: desteklemek
survive: hayatta kalmak
suspect: şüphelenmek
swap: değiş tokuş etmek
sweep: süpürmek
swim: yüzmek
take: almak
take-medicine: almak
take-out: çıkarmak
take-part: katılmak
take-somewhere: götürmek
take-time: sürmek
take-transport: binmek
talk: konuşmak
taste-verb: tatmak
teach: öğretmek
teem: kaynamak
tell: söylemek
tell-instruct: söylemek
tend: eğiliminde olmak
test-verb: sınamak
thank: teşekkür etmek
think: düşünmek
throw: atmak
tidy-verb: toplamak
tie: bağlamak
touch: dokunmak
translate: çevirmek
travel: seyahat etmek
treat-medically: tedavi etmek
trust: güvenmek
try: denemek
try-on: denemek
turn: dönmek
turn-back: geri dönmek
turn-off: kapatmak
turn-out: ortaya çıkmak
underestimate: hafife almak
understand: anlamak
unpack: boşaltmak
unplug: fişini çekmek
unravel: çözmek
update: güncellemek
use: kullanmak
value-verb: değer vermek
vanish: ortadan kaybolmak
vindicate: haklı çıkarmak
visit: ziyaret etmek
wait: beklemek
wake-up: uyanmak
walk: yürümek
want: istemek
warn: uyarmak
wash: yıkamak
waste: israf etmek
watch: izlemek
weaken: zayıflatmak
wear: giymek
whisper: fısıldamak
win: kazanmak
wish: dilemek
withdraw: çekilmek
wonder: merak etmek
work: çalışmak
work-function: çalışmak
worry: endişelenmek
worry-someone: endişelendirmek
write: yazmak
yawn: esnemek
ability: yetenek
accident: kaza
accountant: muhasebeci
accuracy: doğruluk
address: adres
admirer: hayran
advantage: avantaj
advertising: reklam
advice: tavsiye
afternoon: öğleden sonra
agility: çeviklik
agreement: anlaşma
airline: hava yolu şirketi
airport: havalimanı
alarm-clock: çalar saat
amateur: amatör
amazement: hayret
amount: miktar
animal: hayvan
ankle: ayak bileği
annex: ek bina
anniversary: yıl dönümü
anonymity: anonimlik
answer-noun: cevap
anthology: antoloji
anthropology: antropoloji
apartment: daire
apology: özür
applause: alkış
apple: elma
appliance: cihaz
applicant: başvuru sahibi
application: başvuru
appointment: randevu
apprentice: çırak
apprenticeship: çıraklık
april: nisan
aptitude: yatkınlık
architect: mimar
architecture: mimari
area: bölge
argument-quarrel: tartışma
armchair: koltuk
army: ordu
article: makale
artifact: eser
artist: ressam
assistant: asistan
attention: dikkat
audience: seyirci
authenticity: orijinallik
author: yazar
back-body: sırt
backpack: sırt çantası
backup: yedek
bag: çanta
baker: fırıncı
bakery: fırın
balcony: balkon
bank: banka
banker: bankacı
basement: bodrum
basket: sepet
bathroom: banyo
beach: plaj
beard: sakal
bed: yatak
bedroom: yatak odası
bee: arı
beginner: acemi
beginning: başlangıç
behavior: davranış
bell: çan
belongings: eşya
bench: bank
beneficiary: mirasçı
bestseller: çok satan
bicycle: bisiklet
bill: hesap
biodiversity: biyolojik çeşitlilik
biology: biyoloji
birthday: doğum günü
blanket: battaniye
blister: su toplaması
boat: tekne
body: vücut
bone: kemik
book: kitap
booking: rezervasyon
border: sınır
boss: patron
bottle: şişe
bottom: dip
bouquet: buket
bowl: kâse
box: kutu
bracelet: bilezik
branch: dal
bread: ekmek
breakfast: kahvaltı
brevity: kısalık
bribe: rüşvet
bridge: köprü
brochure: broşür
budget: bütçe
building: bina
burglar: hırsız
bus: otobüs
butter: tereyağı
button: düğme
buyer: alıcı
cabbage: lahana
cable: kablo
cafe: kafe
cake: pasta
calamity: felaket
calculation: hesaplama
campaign: kampanya
candidate: aday
candle: mum
canoe: kano
car: araba
carpenter: marangoz
carrot: havuç
case: durum
castle: kale
cat: kedi
cave: mağara
ceiling: tavan
celebrity: ünlü
cellar: bodrum
cello: çello
century: yüzyıl
chair: sandalye
change-noun: değişim
chapter: bölüm
character-story: karakter
cheese: peynir
cherry: kiraz
chess: satranç
child: çocuk
chimney: baca
chocolate: çikolata
circle: daire
claim-noun: iddia
classroom: sınıf
client: müşteri
climate: iklim
clinic: klinik
clock: saat
closet: dolap
closing-time: kapanış saati
coal: kömür
coast: sahil
coat: palto
coffee: kahve
cold-noun: soğuk
collaboration: iş birliği
collapse-noun: çöküş
colleague: iş arkadaşı
collection: koleksiyon
color: renk
commodity: meta
communication: iletişim
community: toplum
companionship: arkadaşlık
company: şirket
compensation: tazminat
competition: yarışma
complaint: şikâyet
concern: kaygı
concert: konser
conductor: orkestra şefi
conference: konferans
conference-room: toplantı odası
confidence: öz güven
conjecture: varsayım
consternation: dehşet
constraint: kısıt
consultation: istişare
contest: yarışma
contract: sözleşme
contractor: müteahhit
cook-noun: aşçı
cookie: kurabiye
cooking: aşçılık
copy: kopya
copy-imitation: taklit
corner: köşe
corporation: şirket
correlation: korelasyon
cost-noun: maliyet
cottage: kır evi
counsel: öğüt
country: ülke
countryside: kırsal
course-direction: akış
criterion: ölçüt
critic: eleştirmen
criticism: eleştiri
crowd: kalabalık
crumb: kırıntı
cup: fincan
curator: küratör
current-water: akıntı
curtain: perde
customer: müşteri
cyclist: bisikletli
damage: hasar
data: veri
date: tarih
daughter: kız
dawn: şafak
day: gün
daytime: gündüz
debt: borç
decade: on yıl
deceit: yalan dolan
decision: karar
degree: derece
delay: gecikme
delivery: teslimat
demolition: yıkım
dentist: dişçi
deposit: kapora
derision: alay
desert: çöl
design: tasarım
desire: arzu
desk: masa
dessert: tatlı
diagram: şema
difference: fark
dinner: akşam yemeği
diploma: diploma
director: müdür
discount: indirim
discovery: keşif
dishes: bulaşık
dismay: hüsran
dispute: uyuşmazlık
doctor: doktor
document: belge
dog: köpek
doll: oyuncak bebek
door: kapı
doubt-noun: şüphe
draft: taslak
drawback: dezavantaj
drawing: çizim
dress: elbise
driver: şoför
drought: kuraklık
drudgery: angarya
duty: görev
eagle: kartal
ear: kulak
economy: ekonomi
editor: editör
egg: yumurta
electricity: elektrik
elephant: fil
elevator: asansör
embassy: büyükelçilik
employee: çalışan
employer: işveren
end: son
ending: son
energy: enerji
engine: motor
engineer: mühendis
english: İngilizce
entrance: giriş
envelope: zarf
environment: çevre
equipment: ekipman
evening: akşam
evidence: kanıt
exam: sınav
exhibition: sergi
experience: deneyim
experiment: deney
expert: uzman
explanation: açıklama
explosion: patlama
extent: ölçü
extinction: yok olma
eye: göz
fabric: kumaş
face: yüz
fact: gerçek
factory: fabrika
fame: şöhret
family: aile
farm: çiftlik
father: baba
fatigue: yorgunluk
fear: korku
fence: çit
ferry: vapur
festival: festival
fever: ateş
field: tarla
figure-number: rakam
figure-person: karaltı
final-match: final
finger: parmak
fire-blaze: yangın
firefighter: itfaiyeci
fireplace: şömine
fish: balık
flattery: dalkavukluk
flavor: lezzet
flaw: kusur
flight: uçuş
flood: sel
flower: çiçek
flute: flüt
fog: sis
food: yiyecek
food-additive: katkı maddesi
foot: ayak
forecast: hava tahmini
fossil: fosil
fountain: fıskiye
friday: cuma
fridge: buzdolabı
friend: arkadaş
friendship: dostluk
fruit: meyve
frustration: hayal kırıklığı
frying-pan: tava
furniture: mobilya
future: gelecek
gale: fırtına
gallery: galeri
garage: garaj
garden: bahçe
gardener: bahçıvan
garlic: sarımsak
gate: bahçe kapısı
gem: mücevher
genius: dâhi
gift: hediye
glasses: gözlük
glove: eldiven
goalkeeper: kaleci
goods: mal
goose: kaz
gourmet: gurme
graduation: mezuniyet
grass: çim
grievance: şikâyet
guest: misafir
guidebook: gezi rehberi
guitar: gitar
gym: spor salonu
habit: alışkanlık
hand: el
happiness: mutluluk
harbor: liman
hat: şapka
head: baş
headline: manşet
heart: kalp
heating: kalorifer
hedge: çalı çit
helicopter: helikopter
helmet: kask
help-noun: yardım
hero: kahraman
hero-brave: kahraman
heroine: kadın kahraman
highway: otoyol
hill: tepe
holiday: tatil
home: ev
honey: bal
hospital: hastane
hostel: hostel
hotel: otel
hour: saat
house: ev
hunger: açlık
husband: koca
hypothesis: hipotez
ice: buz
ice-cream: dondurma
idea: fikir
idiosyncrasy: tuhaf huy
illness: hastalık
income: gelir
infection: enfeksiyon
ingredient: malzeme
inheritance: miras
injustice: adaletsizlik
insect: böcek
inside: iç
inspection: denetim
instrument: çalgı
insurance: sigorta
intention: niyet
interest-money: faiz
intermediary: aracı
intuition: sezgi
investigation: soruşturma
investor: yatırımcı
invoice: fatura
iron: demir
island: ada
itinerary: güzergâh
jacket: ceket
jam: reçel
jargon: jargon
jazz: caz
job: iş
job-interview: mülakat
journalism: gazetecilik
journalist: gazeteci
journey: yolculuk
joy: sevinç
judge-contest: jüri üyesi
judgment: muhakeme
juice: meyve suyu
key: anahtar
kind: tür
kitchen: mutfak
kitten: yavru kedi
knack: yetenek
knife: bıçak
laboratory: laboratuvar
lack-noun: eksiklik
ladder: merdiven
lake: göl
landlady: ev sahibi
landlord: ev sahibi
language: dil
lap: kucak
laptop: dizüstü bilgisayar
lawyer: avukat
leak-noun: sızıntı
lease: kira sözleşmesi
lecture: konferans
lesson: ders
letter: mektup
lettuce: marul
library: kütüphane
life: hayat
light: ışık
light-lamp: ışık
lighting: aydınlatma
likelihood: olasılık
list: liste
loan: kredi
logo: logo
loss: kayıp
luck: şans
luggage: bagaj
malfunction: arıza
malice: kötü niyet
man: adam
manager: müdür
manufacturer: üretici
manuscript: müsvedde
map: harita
marathon: maraton
mark: iz
market: pazar
marriage: evlilik
masterpiece: başyapıt
material: malzeme
matter: konu
meadow: çayır
meal: yemek
meaning: anlam
meat: et
mechanic: tamirci
mechanism: mekanizma
medal: madalya
medication: ilaç
medicine: ilaç
meeting: toplantı
melody: melodi
memory: hafıza
memory-recollection: anı
menu: menü
merger: birleşme
merit: değer
message: mesaj
method: yöntem
methodology: metodoloji
microscope: mikroskop
middle: orta
midnight: gece yarısı
milk: süt
mill: değirmen
millionaire: milyoner
mind: zihin
minute: dakika
mirror: ayna
mistake: hata
misunderstanding: yanlış anlaşılma
mixture: karışım
model-original: esin kaynağı
moment: an
monday: pazartesi
money: para
month: ay
moonlight: ay ışığı
morning: sabah
mother: anne
motorcycle: motosiklet
mountain: dağ
mountaineer: dağcı
mouse: fare
mouth: ağız
movie: film
museum: müze
mushroom: mantar
music: müzik
musical-instrument: müzik aleti
mystery: gizem
name: ad
nap: şekerleme
necessity: gereklilik
necklace: kolye
neighbor: komşu
neighborhood: mahalle
news: haber
newspaper: gazete
night: gece
noise: gürültü
noon: öğlen
north: kuzey
nose: burun
nostalgia: özlem
note: not
novel: roman
number: numara
nurse: hemşire
object: cisim
obligation: yükümlülük
ocean: okyanus
offer-noun: teklif
office: ofis
old-age: yaşlılık
older-brother: ağabey
olive: zeytin
onion: soğan
opinion: fikir
optimist: iyimser
option: seçenek
orchard: meyve bahçesi
orchestra: orkestra
origin: köken
outcome: sonuç
outset: başlangıç
outside: dış
owl: baykuş
package: paket
page: sayfa
pain: ağrı
painting: tablo
pan: tava
pancake: krep
panorama: manzara
parasite: parazit
parent: anne baba
park: park
parrot: papağan
part: parça
participant: katılımcı
party: parti
party-contract: taraf
passenger: yolcu
passport: pasaport
past-noun: geçmiş
pasta: makarna
path: patika
patience: sabır
patient: hasta
payment: ödeme
peach: şeftali
peanut: yer fıstığı
pear: armut
peasant: köylü
pedestrian: yaya
pencil: kalem
peninsula: yarımada
pension: emekli maaşı
people: insanlar
person: kişi
pessimist: kötümser
pharmacy: eczane
philanthropist: hayırsever
phone: telefon
photo: fotoğraf
piano: piyano
picnic: piknik
pie: turta
piece: parça
pigeon: güvercin
pill: hap
pine-tree: çam ağacı
pineapple: ananas
pizza: pizza
place: yer
plan: plan
plane: uçak
planet: gezegen
plant: bitki
plastic: plastik
plate: tabak
platform: peron
plumber: tesisatçı
plumbing: su tesisatı
population: nüfus
porch: veranda
portrait: portre
possibility: olasılık
postcard: kartpostal
posterity: gelecek kuşaklar
pot: tencere
potato: patates
precision: hassasiyet
preconception: ön yargı
predecessor: selef
presentation: sunum
price: fiyat
printer: yazıcı
prize: ödül
problem: sorun
procedure: işlem
profession: meslek
professional-noun: profesyonel
professor: profesör
profit: kâr
profitability: kârlılık
progress: ilerleme
project: proje
proof: kanıt
proposal: öneri
proposition: teklif
publisher: yayınevi
pumpkin: bal kabağı
puppy: yavru köpek
purpose: amaç
qualm: çekince
queen: kraliçe
question: soru
radiator: radyatör
rain: yağmur
rainbow: gökkuşağı
raincoat: yağmurluk
reader: okur
reason: neden
reassurance: teselli
receipt: fiş
recipe: tarif
recluse: münzevi
reconciliation: barışma
refrigerator: buzdolabı
refund: para iadesi
region: bölge
remark: söz
remorse: pişmanlık
removal: kaldırılma
rent-noun: kira
repair-noun: onarım
report: rapor
reproach: sitem
requirement: gereksinim
research: araştırma
researcher: araştırmacı
resemblance: benzerlik
reservation: rezervasyon
resident: sakin
resilience: dayanıklılık
resource: kaynak
restaurant: restoran
restoration: restorasyon
restroom: tuvalet
result: sonuç
rice: pilav
rift: dargınlık
right-entitlement: hak
ring: yüzük
risk: risk
river: nehir
road: yol
rock: taş
room: oda
roommate: oda arkadaşı
route: güzergâh
routine: rutin
rug: halı
rule: kural
rumor: söylenti
runner: koşucu
sacrifice: fedakârlık
safety: güvenlik
sailor: denizci
salad: salata
salary: maaş
sale: satış
salt: tuz
sample: numune
sandal: sandalet
sandwich: sandviç
sarcasm: alaycılık
saturday: cumartesi
sauce: sos
savings: birikim
scarf: atkı
schedule: program
scholarship: burs
school: okul
science: bilim
scientist: bilim insanı
scooter: skuter
screenplay: senaryo
seat: koltuk
second-time: saniye
seed: tohum
seedling: fide
seller: satıcı
seminar: seminer
sequel: devam
service-transport: sefer
setback: aksilik
shame: utanç
share-stock: hisse
shelf: raf
shift: vardiya
ship: gemi
shirt: gömlek
shoe: ayakkabı
shoelace: bağcık
shower: duş
side: taraf
side-effect: yan etki
silence: sessizlik
silhouette: silüet
simplicity: sadelik
situation: durum
sketch: eskiz
sketchbook: eskiz defteri
sleep-noun: uyku
slice: dilim
smell-noun: koku
smile-noun: gülümseme
snail: salyangoz
snowstorm: kar fırtınası
soap: sabun
soccer: futbol
sofa: kanepe
soil: toprak
solitude: yalnızlık
solution: çözüm
son: oğul
song: şarkı
sorrow: keder
soul: ruh
soup: çorba
south: güney
souvenir: hediyelik eşya
species: tür
specimen: örnek
speech: konuşma
spelling: yazım
spice: baharat
spider: örümcek
spontaneity: kendiliğindenlik
spoon: kaşık
spoonful: kaşık
spring: ilkbahar
stain: leke
staircase: merdiven
stairs: merdiven
stamina: dayanıklılık
star: yıldız
state: durum
station: istasyon
steel: çelik
stew: yahni
stomachache: karın ağrısı
store: mağaza
storm: fırtına
story: hikâye
stove: ocak
stranger: yabancı
street: sokak
strength: güç
stress: stres
strong-point: güçlü yan
student: öğrenci
studio: stüdyo
study-noun: çalışma
subordinate: ast
subsidy: ödenek
subtitle: alt yazı
suburb: banliyö
success: başarı
sugar: şeker
suit: takım elbise
suitcase: valiz
summer: yaz
summit: zirve
sunday: pazar
sunrise: gün doğumu
sunset: gün batımı
supplier: tedarikçi
suspension: askıya alınma
sweater: kazak
synopsis: özet
table: masa
tactic: taktik
talent: yetenek
task: görev
taxi: taksi
tea: çay
teacher: öğretmen
tear: gözyaşı
technical-drawing: teknik çizim
telescope: teleskop
temptation: cazibe
tenacity: azim
tenant: kiracı
tennis: tenis
terms: koşullar
terrace: teras
terrain: arazi
theater: tiyatro
theory: teori
thermometer: termometre
thesis: tez
thief: hırsız
thing: şey
thirst: susuzluk
ticket: bilet
tide: gelgit
time: zaman
time-occasion: kez
times-period: dönem
timidity: çekingenlik
tomato: domates
tone: üslup
top: tepe
tourist: turist
towel: havlu
town: şehir
traffic: trafik
traffic-light: trafik ışığı
train: tren
tram: tramvay
traveler: yolcu
tree: ağaç
trifle: önemsiz şey
trip: gezi
truck: kamyon
trust-noun: güven
truth: gerçek
tuesday: salı
tulip: lale
tunnel: tünel
umbrella: şemsiye
university: üniversite
use-benefit: yarar
vaccine: aşı
valley: vadi
value: değer
van: kamyonet
vase: vazo
vegetable: sebze
vegetation: bitki örtüsü
ventilation: havalandırma
verge: eşik
vicinity: civar
village: köy
villager: köylü
vinegar: sirke
violet: menekşe
violin: keman
virtuoso: virtüöz
visa: vize
visit-noun: ziyaret
visitor: ziyaretçi
voice: ses
volcano: yanardağ
volunteer: gönüllü
wage: ücret
wait-noun: bekleyiş
waiter: garson
walk-noun: yürüyüş
wallet: cüzdan
warning: uyarı
washing-machine: çamaşır makinesi
watch-noun: saat
water: su
waterfall: şelale
waterfront: deniz kenarı
wave: dalga
way: şekil
way-route: yol
website: web sitesi
wedding: düğün
wedding-dress: gelinlik
weed: yabani ot
week: hafta
whale: balina
wheat: buğday
wife: eş
wildflower: kır çiçeği
wind: rüzgâr
window: pencere
winner: kazanan
winter: kış
woman: kadın
wood: ahşap
word: kelime
work-noun: iş
worker: işçi
workshop: atölye
world: dünya
wound: yara
wrist: bilek
writer: yazar
yacht: yat
year: yıl
yoga: yoga
younger-sister: kız kardeş
youth: gençlik
zoology: zooloji
able: yapabilen
absurd: saçma
accustomed: alışkın
additional: ek
affordable: hesaplı
afraid: korkmuş
aghast: dehşete düşmüş
allergic: alerjik
alone: yalnız
ancient: antik
annual: yıllık
antique: antika
apprehensive: tedirgin
arduous: çetin
asleep: uykuda
astonished: şaşkın
austere: gösterişsiz
averse: karşı
bad: kötü
beautiful: güzel
big: büyük
black: siyah
blue: mavi
brave: cesur
bright: aydınlık
brown: kahverengi
bureaucratic: bürokratik
busy: meşgul
callous: vicdansız
candid: samimi
certain: emin
cheap: ucuz
chilly: serin
clean: temiz
clear: açık
close-adj: yakın
closed: kapalı
coastal: kıyıdaki
cognitive: bilişsel
cold: soğuk
comfortable: rahat
conciliatory: uzlaşmacı
conscientious: özenli
contemporary: çağdaş
contractual: sözleşmeden doğan
convenient: uygun
convinced: ikna olmuş
correct: doğru
counterproductive: ters tepen
cozy: sıcacık
credible: inandırıcı
crowded: kalabalık
curious: meraklı
cynical: kuşkucu
daily: günlük
dangerous: tehlikeli
daunting: göz korkutucu
dear: sevgili
delicious: lezzetli
delighted: çok memnun
demanding: talepkâr
dense: yoğun
derelict: harap
detailed: ayrıntılı
detrimental: zararlı
different: farklı
difficult: zor
disparaging: küçümseyici
distant: uzak
dry: kuru
durable: dayanıklı
easy: kolay
eccentric: eksantrik
elaborate: özenli
elated: sevinçli
elderly: yaşlı
elegant: şık
embarrassed: mahcup
eminent: seçkin
empty: boş
energetic: enerjik
enormous: kocaman
entitled: hak sahibi
ephemeral: geçici
ethical: etik
exhausted: bitkin
exhausting: yorucu
expensive: pahalı
experienced: deneyimli
extra: fazladan
fake: sahte
familiar: tanıdık
famous: ünlü
fascinating: büyüleyici
faulty: arızalı
favorite: en sevilen
ferocious: azgın
financial: maddi
fine-acceptable: uygun
first: ilk
fixed: sabit
flexible: esnek
forgetful: unutkan
forlorn: mahzun
formal: resmî
former-first: ilki
formidable: muazzam
free-of-charge: ücretsiz
fresh: taze
fried: kızarmış
full: dolu
furious: çok öfkeli
future-adj: gelecekteki
generous: cömert
gentle: hafif
genuine: gerçek
glad: memnun
gloomy: keyifsiz
good: iyi
great-degree: büyük
green: yeşil
haphazard: gelişigüzel
happy: mutlu
harmless: zararsız
haughty: kibirli
heavy: ağır
heavy-intense: şiddetli
helpful: yararlı
heroic: kahraman
high: yüksek
horrible: berbat
hostile: düşmanca
hot: sıcak
huge: çok büyük
human: insani
hungry: aç
icy: buz gibi
immense: engin
impeccable: kusursuz
imperceptible: fark edilmez
impossible: imkânsız
independent: bağımsız
indignant: öfkeli
inexcusable: affedilmez
infallible: şaşmaz
ingenious: dâhiyane
inscrutable: esrarengiz
insensitive: düşüncesiz
insightful: ufuk açıcı
ironic: ironik
isolated: dünyadan kopuk
knowledgeable: bilgili
large: büyük
last: son
last-previous: geçen
lasting: kalıcı
late: geç
latter: ikincisi
lazy: tembel
likely: olası
limitless: sınırsız
local: yerel
lonely: yalnız
long: uzun
lost: kaybolmuş
loud: gürültülü
low: düşük
ludicrous: gülünç
lyrical: lirik
magnanimous: yüce gönüllü
magnificent: muhteşem
main: ana
married: evli
meager: cılız
medieval: Orta Çağ
melancholy: hüzünlü
meteorological: meteorolojik
methodical: sistemli
meticulous: titiz
mild: hafif
mistaken: yanılmış
modern: modern
modest-small: mütevazı
monotonous: tekdüze
monthly: aylık
naive: saf
narrow: dar
near-adj: yakın
necessary: gerekli
negligible: önemsiz
new: yeni
next: gelecek
nice: güzel
noisy: gürültülü
numb: uyuşmuş
obliged: yükümlü
offended: alınmış
old: eski
only-adj: tek
optimistic: iyimser
opulent: mükellef
orange-color: turuncu
ornate: süslü
outmoded: demode
painstaking: zahmetli
paramount: en önemli
perceptive: sezgisi güçlü
perfect: mükemmel
phenomenal: olağanüstü
plain: sade
plausible: akla yatkın
pleasant: hoş
poisonous: zehirli
popular: popüler
possible: mümkün
precious: değerli
prestigious: saygın
profound: derin
prohibitive: fahiş
prone: yatkın
proud: gururlu
public: halka açık
punctual: dakik
quiet: sessiz
rare: nadir
raw: çiğ
ready: hazır
realistic: gerçekçi
reasonable: makul
red: kırmızı
refreshing: ferahlatıcı
regular: düzenli
reliable: güvenilir
relieved: rahatlamış
remarkable: dikkate değer
resounding: coşkulu
retired: emekli
rickety: köhne
right-person: haklı
rural: kırsal
safe: güvenli
salty: tuzlu
same: aynı
sarcastic: alaycı
satisfied: memnun
scared: korkmuş
second: ikinci
sedentary: hareketsiz
sensible: aklı başında
sentimental: duygusal
serious: ciddi
sharp: keskin
short: kısa
sick: hasta
small: küçük
smooth: pürüzsüz
soft: yumuşak
solar: güneş
sole: tek
solitary: yalnız
spacious: geniş
spare: yedek
special: özel
spicy: acı
spontaneous: doğaçlama
steep: dik
still-motionless: hareketsiz
strange: tuhaf
stray: sahipsiz
stressful: stresli
strict: sert
stringent: sıkı
structural: yapısal
stuffy: havasız
suburban: banliyödeki
superficial: yüzeysel
superfluous: gereksiz
surprised: şaşırmış
tacit: sözsüz
tactful: nazik
talented: yetenekli
tall: uzun boylu
technical: teknik
tedious: sıkıcı
third: üçüncü
thoughtful: düşünceli
timid: çekingen
tiny: minicik
tired: yorgun
touched: duygulanmış
tranquil: huzurlu
treacherous: tehlikeli
true: doğru
unable: yapamayan
unaware: habersiz
uncanny: ürkütücü
unemployed: işsiz
unequivocal: kesin
unexpected: beklenmedik
unlikely: ihtimali düşük
unnerving: tedirgin edici
unusual: olağan dışı
upset: kırgın
urban: kentsel
urgent: acil
useful: yararlı
useless: işe yaramaz
warm: sıcak
wary: temkinli
wealthy: zengin
well-paid: yüksek maaşlı
white: beyaz
whole: bütün
wild: yabani
wise: bilge
wooden: tahta
worth: değer
young: genç
abroad: yurt dışında
admittedly: gerçi
again: yeniden
ahead: ileri
all-the-more: daha da
almost: neredeyse
already: zaten
always: her zaman
anyway: zaten
at-first: başlangıçta
at-least: en az
at-that-time: o zaman
away: uzağa
back: geri
barely: zar zor
beforehand: önceden
bravely: cesurca
by-mistake: yanlışlıkla
calmly: sakince
carefully: dikkatli
clearly: net
completely: tamamen
confidently: kendinden emin
constantly: durmadan
correctly: doğru
desperately: fena hâlde
differently: farklı
diligently: özenle
earlier: daha önce
early: erken
easily: kolayca
enormously: son derece
entirely: tamamen
eventually: eninde sonunda
ever: hiç
everywhere: her yerde
exactly: tam olarak
far: uzak
fiercely: var gücüyle
finally: sonunda
first-adv: önce
first-time: ilk kez
fluently: akıcı
for-free: ücretsiz
formerly: eskiden
frankly: açıkçası
generally: genellikle
generously: cömertçe
gently: yavaşça
gladly: seve seve
happily: keyifle
hard-adv: sıkı
hardly: daha yeni
hardly-ironic: pek sayılmaz
heavily: şiddetle
here: burada
high-adv: yükseğe
hysterically: deli gibi
immediately: hemen
in-detail: ayrıntılarıyla
in-person: şahsen
incidentally: bu arada
indefinitely: süresiz olarak
inside-adv: içeride
instinctively: içgüdüsel olarak
irrevocably: kesin olarak
just: az önce
last-night: dün gece
late-adv: geç
later: sonra
legally: yasal olarak
long-ago: çoktan
long-time: uzun süre
loudly: yüksek sesle
necessarily: ille de
nervously: tedirgince
never: hiç
nevertheless: yine de
normally: normalde
notoriously: malum
now: şimdi
of-course: elbette
often: sık sık
on-reflection: düşününce
on-time: zamanında
once: bir kez
once-formerly: bir zamanlar
one-day: bir gün
online: çevrim içi
outdoors: açık havada
outside-adv: dışarıda
overnight: bir gecede
patiently: sabırla
perhaps: belki
precisely: tam
probably: muhtemelen
proudly: gururla
quickly: çabucak
quietly: sessizce
quite-possibly: pekâlâ
rarely: nadiren
rather: oldukça
really: gerçekten
reluctantly: isteksizce
respectively: sırasıyla
right-direction: sağa
secretly: gizlice
seldom: nadiren
significantly: önemli ölçüde
silently: sessizce
simply: sadece
slightly: biraz
slowly: yavaş
smugly: bilmiş bilmiş
sometimes: bazen
somewhat: biraz
soon: yakında
still: hâlâ
substantially: büyük ölçüde
suddenly: birden
sufficiently: yeterince
surreptitiously: gizli gizli
terribly: son derece
there: orada
today: bugün
together: birlikte
tomorrow: yarın
tonight: bu akşam
twice: iki kez
unfortunately: maalesef
unusually: olağan dışı
upstairs: üst katta
usually: genellikle
warmly: içtenlikle
well: iyi
wholly: büsbütün
wistfully: özlemle
yesterday: dün
yet: henüz
