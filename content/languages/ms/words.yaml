mia: Mia
ms-novak: Puan Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Encik Silva
omar: Omar
tom: Tom
cairo: Kaherah
canada: Kanada
india: India
paris: Paris
tokyo: Tokyo
a-few: beberapa
a-little: sedikit
about: tentang
about-to: hampir
across: merentasi
after: selepas
against: melawan
ago: lalu
all: semua
along: sepanjang
also: juga
although: walaupun
among: antara
and: dan
any: sebarang
anyone: sesiapa
anything: apa-apa
anything-but: sama sekali tidak
around: sekeliling
as: sebagai
as-if: seolah-olah
as-long-as: asalkan
as-soon-as: sebaik sahaja
at: di
because: kerana
because-of: disebabkan
before: sebelum
behind: belakang
between: antara
both: kedua-dua
but: tetapi
but-rather: sebaliknya
by: oleh
congratulations: tahniah
despite: meskipun
down: ke bawah
during: semasa
each-other: saling
eight: lapan
either: sama ada
enough: cukup
even: pun
even-if: sekalipun
every: setiap
everyone: semua orang
everything: segalanya
excuse-me: maafkan saya
far-from: jauh daripada
few: sedikit
five: lima
for: untuk
for-duration: selama
forty: empat puluh
four: empat
from: dari
he: dia
her: dia
his: dia
how: bagaimana
how-long: berapa lama
how-many: berapa
how-much: berapa
however: namun
i: saya
if: jika
in: dalam
in-accordance-with: selaras dengan
in-case: kalau-kalau
in-front: di hadapan
in-terms-of: dari segi
in-view-of: memandangkan
instead-of: bukannya
into: ke dalam
it: ia
its: miliknya
judging-by: berdasarkan
just-as: sebagaimana
least: paling kurang
less: kurang
let-alone: apatah lagi
like-similar: seperti
little-amount: sedikit
many: banyak
million: juta
more: lebih
most: paling
much: banyak
my: saya
near: dekat
neither: tidak juga
next-to: di sebelah
nine: sembilan
no: tidak
no-matter: tidak kira
no-sooner: baru sahaja
nobody: tiada sesiapa
none: tiada
nor: mahupun
not: tidak
nothing: tiada apa-apa
oclock: pukul
of: daripada
on: atas
on-condition-that: dengan syarat
one: satu
one-general: orang
only: hanya
or: atau
other: lain
otherwise: jika tidak
our: kami
out: keluar
outside-of: di luar
over: di atas
owing-to: berikutan
own: sendiri
please: tolong
plenty: banyak
provided-that: asalkan
self: diri
several: beberapa
she: dia
since: sejak
six: enam
so: jadi
so-degree: begitu
so-that: supaya
some: sedikit
someone: seseorang
something: sesuatu
sorry: maaf
such: sedemikian
ten: sepuluh
than: daripada
thank-you: terima kasih
that: itu
that-clause: bahawa
their: mereka
then: kemudian
they: mereka
thirty: tiga puluh
this: ini
three: tiga
through: melalui
throughout: sepanjang
thus: begitulah
to: ke
too: terlalu
toward: ke arah
twelve: dua belas
twenty: dua puluh
two: dua
under: bawah
unless: kecuali
until: sehingga
up: ke atas
very: sangat
we: kami
what: apa
whatever: apa pun
when: bila
when-link: apabila
where: di mana
where-from: dari mana
where-link: tempat
where-to: ke mana
whereas: manakala
wherever: ke mana pun
whether: sama ada
which: mana
whichever: mana-mana
while: semasa
who: siapa
whoever: sesiapa
whose: milik siapa
whose-link: yang
why: mengapa
with: dengan
with-all-due-respect: dengan segala hormatnya
with-regard-to: berhubung dengan
within: dalam masa
without: tanpa
yes: ya
you: awak
you-plural: kalian
your: awak
abhor: membenci
accept: menerima
accrue: terakru
act: bertindak
add: menambah
adhere: mematuhi
admire: mengagumi
admit: mengakui
adore: menggemari
affect: menjejaskan
afford: mampu
agree-consent: bersetuju
alleviate: melegakan
allot: memperuntukkan
analyze: menganalisis
announce: mengumumkan
answer: menjawab
apologize: meminta maaf
appear: muncul
appreciate: menghargai
argue: bertengkar
arise: timbul
arrest: menangkap
arrive: tiba
ask: bertanya
ask-for: meminta
ask-request: meminta
attack: menyerang
attend: menghadiri
attract: menarik
automate: mengautomasikan
avoid: mengelakkan
babysit: menjaga anak
bake: membakar
bark: menyalak
be: ialah
become: menjadi
beg: merayu
begin: mula
believe: percaya
belong: dimiliki
bequeath: mewasiatkan
blame: menyalahkan
blow: bertiup
boil: merebus
book-verb: menempah
borrow: meminjam
break-down: rosak
break-intransitive: patah
bring: membawa
brood: termenung
build: membina
burn: menghanguskan
burn-intransitive: hangus
buy: membeli
call: menelefon
call-name: menggelar
calm-verb: menenangkan
can: boleh
cancel: membatalkan
carry: mengangkat
catch: menangkap
catch-fire: terbakar
catch-transport: sempat menaiki
cause: menyebabkan
celebrate: meraikan
change: mengubah
change-intransitive: berubah
change-mind: berubah fikiran
charge-battery: mengecas
cheat-swindle: menipu
check: menyemak
chew: mengunyah
choose: memilih
chop: mencincang
clap: bertepuk tangan
clean-verb: membersihkan
clear-disperse: hilang
climb: memanjat
close: menutup
clutch: menggenggam
collaborate: bekerjasama
collect: mengumpul
collide: berlanggar
come: datang
commute: berulang-alik
compare: membandingkan
complain: mengadu
complicate: merumitkan
comply: mematuhi
concede: mengakui
concentrate: menumpukan perhatian
conclude: menyimpulkan
condone: membiarkan
confess: mengaku
confide: meluahkan perasaan
confirm: mengesahkan
confuse-mix-up: tersilap
consider: mempertimbangkan
consider-regard: menganggap
consult: meminta nasihat
contain: mengandungi
continue: terus
cook: memasak
cooperate: bekerjasama
cost: berharga
cough: batuk
crawl: merangkak
create: mewujudkan
creep: mengendap
criticize: mengkritik
cross: menyeberangi
cry: menangis
cut: memotong
damage-verb: merosakkan
dance: menari
daydream: mengelamun
deceive: menipu
decide: membuat keputusan
decline: menolak
decorate: menghias
deliver: menghantar
demand: menuntut
demolish: merobohkan
depend: bergantung
deprive: merampas
descend: turun
describe: menggambarkan
design-verb: mereka bentuk
destroy: memusnahkan
die: meninggal dunia
diminish: berkurang
dine: menjamu selera
disappear: hilang
discover: menemui
discuss: membincangkan
disperse: bersurai
do: melakukan
donate: mendermakan
draw: melukis
drink: minum
drive: memandu
drown: lemas
dye: mencelup
eat: makan
ebb: surut
echo-verb: bergema
edit: menyunting
emulate: mencontohi
end-verb: tamat
enter: memasuki
estimate: menganggarkan
evoke: membangkitkan
exaggerate: membesar-besarkan
examine: meneliti
excuse-verb: mewajarkan
exist: ada
exit: keluar
expect: menjangka
expire: tamat tempoh
explain: menerangkan
express: menyatakan
fabricate: mereka-reka
fail: gagal
fail-to: gagal
fall: jatuh
fall-asleep: tertidur
fear-verb: bimbang
feed: memberi makan
feel: berasa
feign: berpura-pura
fight: berjuang
finance-verb: membiayai
find: menemui
finish: menyiapkan
finish-rank: mendapat tempat
fish-verb: memancing
fit: muat
fix: membaiki
flatter: mengampu
flicker: berkelip-kelip
flourish: tumbuh subur
fluctuate: turun naik
fly: terbang
follow: mengikut
follow-advice: menuruti
follow-logically: bermakna
forfeit: kehilangan
forget: lupa
forgive: memaafkan
formulate: merumuskan
frown: mengerutkan dahi
fry: menggoreng
fulfill: memenuhi
gasp: tercengang
gather: berkumpul
gaze: merenung
get: mendapat
giggle: ketawa kecil
give: memberi
gnaw: menggigit
go: pergi
go-out: keluar
go-shopping: membeli-belah
grab: mencapai
grow: bertambah
grow-up: membesar
grumble: merungut
haggle: tawar-menawar
hand-out: mengagihkan
hand-verb: menyerahkan
hang: tergantung
happen: berlaku
harm-verb: merosakkan
hate: benci
have: mempunyai
hear: mendengar
help: membantu
herald: menandakan
hesitate: teragak-agak
hinder: menghalang
hire: menggaji
hit: memukul
hold: memegang
hold-event: mengadakan
honk: membunyikan hon
huddle: berkerumun
hug: memeluk
hunt: memburu
hurt-injure: mencederakan
identify: mengenal pasti
ignore: mengabaikan
include: termasuk
influence-verb: mempengaruhi
inherit: mewarisi
insist: mendesak
inspire: mengilhamkan
interrupt: mencelah
interview-verb: menemu ramah
invite: menjemput
iron-verb: menyeterika
itch: gatal
keep: menyimpan
keep-store: menyimpan
kiss: mencium
knit: mengait
know: tahu
know-person: kenal
lack: kekurangan
lament: meratapi
land-verb: mendarat
last-verb: berlangsung
laugh: ketawa
lead-to: membawa kepada
learn: belajar
leave: bertolak
leave-behind: meninggalkan
leave-in-state: menyebabkan
lend: meminjamkan
let: membenarkan
lie: terletak
like: suka
listen: mendengar
live: tinggal
lock: mengunci
look: memandang
look-for: mencari
look-seem: kelihatan
lose: kehilangan
lose-game: kalah
love: mencintai
maintain: menyelenggara
make: membuat
manage: berjaya
march-verb: berarak
may: mungkin
may-allowed: boleh
mean: bermaksud
measure: mengukur
mediate: menjadi pengantara
meet: berjumpa
meet-satisfy: memenuhi
melt: cair
mention: menyebut
misplace: tersalah letak
miss: ketinggalan
miss-event: terlepas
misunderstand: salah faham
move: bergerak
multiply: berganda
must: mesti
must-deduction: pasti
need: memerlukan
neglect: mengabaikan
nod: mengangguk
notice: menyedari
obey: mematuhi
offend: menyinggung
offer: menawarkan
open: membuka
order: memesan
outweigh: melebihi
overestimate: melebih-lebihkan
oversee: menyelia
own-verb: memiliki
pack: mengemas
paint: mengecat
pass: lalu
pass-exam: lulus
pay: membayar
peel: mengupas
perch: bertenggek
pin-verb: menyematkan
plan-verb: bercadang
play: bermain
play-music: bermain
plummet: menjunam
plunge: terjun
portray: menggambarkan
postpone: menangguhkan
pounce: menerkam
pound-beat: berdebar-debar
practice-verb: berlatih
praise: memuji
prefer: lebih suka
prepare: menyediakan
press: menekan
print: mencetak
prolong: melanjutkan
promise: berjanji
pronounce: menyebut
protect: melindungi
prove: membuktikan
provoke: mencetuskan
publish: menerbitkan
pull: menarik
push: menolak
put: meletakkan
rain-verb: hujan
raise: menaikkan
raise-question: membangkitkan
reach: sampai
read: membaca
realize: sedar
reassure: menenangkan
rebuild: membina semula
rebuke: menegur
receive: menerima
recognize: mengecam
recommend: mengesyorkan
reduce: mengurangkan
refund-verb: membayar balik
refuse: enggan
register: mendaftar
regret: menyesal
reject: menolak
relax: bertenang
rely: bergantung
remain: kekal
remember: ingat
reminisce: mengenang
remove: membuang
renew: memperbaharui
renovate: mengubah suai
rent-verb: menyewa
repair: membaiki
repay: membayar balik
reply: membalas
report-verb: melaporkan
require: menghendaki
rescue: menyelamatkan
resent: berkecil hati
resign: meletakkan jawatan
respect-verb: menghormati
respond: menjawab
return: kembali
revise: menyemak semula
ring-verb: berbunyi
rise: meningkat
rub: menggosok
ruin: merosakkan
rumble: berderum
run: berlari
run-away: melarikan diri
rush-in: meluru masuk
rustle: berkerisik
sacrifice-verb: berkorban
sail: belayar
save: menyelamatkan
save-economize: menjimatkan
save-money: menabung
say: berkata
scrutinize: meneliti
search: mencari
search-through: menggeledah
see: melihat
seem: kelihatan
sell: menjual
send: menghantar
serve: menghidangkan
set-clock: melaraskan
share: berkongsi
shave: bercukur
shimmer: berkilauan
should: patut
shout: menjerit
show: menunjukkan
shrink: menyusut
sigh: mengeluh
sign: menandatangani
sing: menyanyi
singe: menghanguskan
sink-verb: tenggelam
sit: duduk
sit-down: duduk
skew: memesongkan
sleep: tidur
smell: berbau
smile: tersenyum
snore: berdengkur
solve: menyelesaikan
sound-verb: kedengaran
speak: bercakap
speculate: meneka
spend: membelanjakan
spend-time: menghabiskan masa
sprout: bercambah
squander: menyia-nyiakan
stand: berdiri
stand-up: bangun
stare: merenung
start: mula
stay: tinggal
steal: mencuri
step-verb: memijak
stipulate: menetapkan
stir: mengacau
stop: berhenti
stop-doing: berhenti
study: belajar
submit: menyerahkan
subsidize: memberi subsidi
substantiate: menyokong
succeed: berjaya
succumb: tewas
suffer: mengalami
suffice: memadai
suggest: mencadangkan
support: menyokong
survive: bertahan
suspect: mengesyaki
swap: bertukar
sweep: menyapu
swim: berenang
take: mengambil
take-medicine: makan ubat
take-out: mengeluarkan
take-part: menyertai
take-somewhere: membawa
take-time: mengambil masa
take-transport: menaiki
talk: berbual
taste-verb: merasa
teach: mengajar
teem: dipenuhi
tell: memberitahu
tell-instruct: menyuruh
tend: cenderung
test-verb: menguji
thank: berterima kasih
think: berfikir
throw: membaling
tidy-verb: mengemas
tie: mengikat
touch: menyentuh
translate: menterjemahkan
travel: mengembara
treat-medically: merawat
trust: mempercayai
try: cuba
try-on: mencuba
turn: membelok
turn-back: berpatah balik
turn-off: memadamkan
turn-out: ternyata
underestimate: memandang ringan
understand: faham
unpack: mengeluarkan isi
unplug: mencabut palam
unravel: merungkai
update: mengemas kini
use: menggunakan
value-verb: menghargai
vanish: lenyap
vindicate: membuktikan kebenaran
visit: melawat
wait: menunggu
wake-up: bangun
walk: berjalan kaki
want: mahu
warn: memberi amaran
wash: mencuci
waste: membazirkan
watch: menonton
weaken: melemahkan
wear: memakai
whisper: berbisik
win: memenangi
wish: berharap
withdraw: menarik diri
wonder: tertanya-tanya
work: bekerja
work-function: berfungsi
worry: risau
worry-someone: membimbangkan
write: menulis
yawn: menguap
ability: keupayaan
accident: kemalangan
accountant: akauntan
accuracy: ketepatan
address: alamat
admirer: peminat
advantage: kelebihan
advertising: pengiklanan
advice: nasihat
afternoon: petang
agility: ketangkasan
agreement: perjanjian
airline: syarikat penerbangan
airport: lapangan terbang
alarm-clock: jam loceng
amateur: amatur
amazement: kekaguman
amount: jumlah
animal: haiwan
ankle: buku lali
annex: bangunan tambahan
anniversary: ulang tahun
anonymity: kerahsiaan identiti
answer-noun: jawapan
anthology: antologi
anthropology: antropologi
apartment: pangsapuri
apology: permohonan maaf
applause: tepukan
apple: epal
appliance: perkakas elektrik
applicant: pemohon
application: permohonan
appointment: janji temu
apprentice: perantis
apprenticeship: perantisan
april: April
aptitude: bakat
architect: arkitek
architecture: seni bina
area: kawasan
argument-quarrel: pertengkaran
armchair: kerusi berlengan
army: bala tentera
article: artikel
artifact: artifak
artist: pelukis
assistant: pembantu
attention: perhatian
audience: penonton
authenticity: ketulenan
author: pengarang
back-body: belakang
backpack: beg galas
backup: sandaran
bag: beg
baker: pembuat roti
bakery: kedai roti
balcony: balkoni
bank: bank
banker: pegawai bank
basement: bilik bawah tanah
basket: bakul
bathroom: bilik mandi
beach: pantai
beard: janggut
bed: katil
bedroom: bilik tidur
bee: lebah
beginner: orang baharu
beginning: permulaan
behavior: tingkah laku
bell: loceng
belongings: barang-barang
bench: bangku
beneficiary: benefisiari
bestseller: buku terlaris
bicycle: basikal
bill: bil
biodiversity: biodiversiti
biology: biologi
birthday: hari jadi
blanket: selimut
blister: lepuh
boat: bot
body: badan
bone: tulang
book: buku
booking: tempahan
border: sempadan
boss: bos
bottle: botol
bottom: dasar
bouquet: jambak bunga
bowl: mangkuk
box: kotak
bracelet: gelang
branch: dahan
bread: roti
breakfast: sarapan
brevity: keringkasan
bribe: rasuah
bridge: jambatan
brochure: risalah
budget: bajet
building: bangunan
burglar: pencuri
bus: bas
butter: mentega
button: butang
buyer: pembeli
cabbage: kubis
cable: kabel
cafe: kafe
cake: kek
calamity: malapetaka
calculation: pengiraan
campaign: kempen
candidate: calon
candle: lilin
canoe: kanu
car: kereta
carpenter: tukang kayu
carrot: lobak merah
case: keadaan
castle: istana
cat: kucing
cave: gua
ceiling: siling
celebrity: selebriti
cellar: bilik bawah tanah
cello: selo
century: abad
chair: kerusi
change-noun: perubahan
chapter: bab
character-story: watak
cheese: keju
cherry: ceri
chess: catur
child: kanak-kanak
chimney: cerobong
chocolate: coklat
circle: bulatan
claim-noun: dakwaan
classroom: bilik darjah
client: pelanggan
climate: iklim
clinic: klinik
clock: jam
closet: almari
closing-time: waktu tutup
coal: arang batu
coast: pesisir pantai
coat: kot
coffee: kopi
cold-noun: kesejukan
collaboration: kerjasama
collapse-noun: kejatuhan
colleague: rakan sekerja
collection: koleksi
color: warna
commodity: komoditi
communication: komunikasi
community: masyarakat
companionship: pergaulan
company: syarikat
compensation: pampasan
competition: pertandingan
complaint: aduan
concern: pertimbangan
concert: konsert
conductor: konduktor
conference: persidangan
conference-room: bilik persidangan
confidence: keyakinan
conjecture: tekaan
consternation: rasa cemas
constraint: kekangan
consultation: rundingan
contest: pertandingan
contract: kontrak
contractor: kontraktor
cook-noun: tukang masak
cookie: biskut
cooking: memasak
copy: salinan
copy-imitation: tiruan
corner: simpang
corporation: syarikat besar
correlation: korelasi
cost-noun: kos
cottage: pondok
counsel: nasihat
country: negara
countryside: desa
course-direction: haluan
criterion: kriteria
critic: pengkritik
criticism: kritikan
crowd: orang ramai
crumb: serdak
cup: cawan
curator: kurator
current-water: arus
curtain: langsir
customer: pelanggan
cyclist: penunggang basikal
damage: kerosakan
data: data
date: tarikh
daughter: anak perempuan
dawn: subuh
day: hari
daytime: siang
debt: hutang
decade: dekad
deceit: penipuan
decision: keputusan
degree: tahap
delay: kelewatan
delivery: penghantaran
demolition: perobohan
dentist: doktor gigi
deposit: deposit
derision: ejekan
desert: gurun
design: reka bentuk
desire: keinginan
desk: meja
dessert: pencuci mulut
diagram: rajah
difference: perbezaan
dinner: makan malam
diploma: diploma
director: pengarah
discount: diskaun
discovery: penemuan
dishes: pinggan mangkuk
dismay: kekecewaan
dispute: pertikaian
doctor: doktor
document: dokumen
dog: anjing
doll: anak patung
door: pintu
doubt-noun: keraguan
draft: draf
drawback: kelemahan
drawing: lukisan
dress: gaun
driver: pemandu
drought: kemarau
drudgery: kerja membosankan
duty: kewajipan
eagle: helang
ear: telinga
economy: ekonomi
editor: editor
egg: telur
electricity: elektrik
elephant: gajah
elevator: lif
embassy: kedutaan
employee: pekerja
employer: majikan
end: hujung
ending: bahagian akhir
energy: tenaga
engine: enjin
engineer: jurutera
english: bahasa Inggeris
entrance: pintu masuk
envelope: sampul surat
environment: alam sekitar
equipment: peralatan
evening: malam
evidence: bukti
exam: peperiksaan
exhibition: pameran
experience: pengalaman
experiment: eksperimen
expert: pakar
explanation: penjelasan
explosion: letupan
extent: takat
extinction: kepupusan
eye: mata
fabric: kain
face: muka
fact: hakikat
factory: kilang
fame: kemasyhuran
family: keluarga
farm: ladang
father: ayah
fatigue: keletihan
fear: ketakutan
fence: pagar
ferry: feri
festival: festival
fever: demam
field: ladang
figure-number: angka
figure-person: susuk tubuh
final-match: perlawanan akhir
finger: jari
fire-blaze: kebakaran
firefighter: ahli bomba
fireplace: pendiangan
fish: ikan
flattery: pujian kosong
flavor: rasa
flaw: kelemahan
flight: penerbangan
flood: banjir
flower: bunga
flute: seruling
fog: kabus
food: makanan
food-additive: bahan tambahan makanan
foot: kaki
forecast: ramalan cuaca
fossil: fosil
fountain: air pancut
friday: Jumaat
fridge: peti sejuk
friend: kawan
friendship: persahabatan
fruit: buah
frustration: kekecewaan
frying-pan: kuali
furniture: perabot
future: masa depan
gale: angin kencang
gallery: galeri
garage: garaj
garden: taman
gardener: tukang kebun
garlic: bawang putih
gate: pintu pagar
gem: permata
genius: genius
gift: hadiah
glasses: cermin mata
glove: sarung tangan
goalkeeper: penjaga gol
goods: barang
goose: angsa
gourmet: penggemar makanan
graduation: tamat pengajian
grass: rumput
grievance: rasa tidak puas hati
guest: tetamu
guidebook: buku panduan
guitar: gitar
gym: gim
habit: tabiat
hand: tangan
happiness: kebahagiaan
harbor: pelabuhan
hat: topi
head: kepala
headline: tajuk berita
heart: jantung
heating: sistem pemanas
hedge: pagar hidup
helicopter: helikopter
helmet: topi keledar
help-noun: bantuan
hero: watak utama
hero-brave: wira
heroine: heroin
highway: lebuh raya
hill: bukit
holiday: hari cuti
home: rumah
honey: madu
hospital: hospital
hostel: hostel
hotel: hotel
hour: jam
house: rumah
hunger: kelaparan
husband: suami
hypothesis: hipotesis
ice: ais
ice-cream: aiskrim
idea: idea
idiosyncrasy: kerenah
illness: penyakit
income: pendapatan
infection: jangkitan
ingredient: bahan
inheritance: harta pusaka
injustice: ketidakadilan
insect: serangga
inside: bahagian dalam
inspection: pemeriksaan
instrument: alat muzik
insurance: insurans
intention: niat
interest-money: faedah
intermediary: orang tengah
intuition: gerak hati
investigation: siasatan
investor: pelabur
invoice: invois
iron: besi
island: pulau
itinerary: jadual perjalanan
jacket: jaket
jam: jem
jargon: istilah
jazz: jaz
job: pekerjaan
job-interview: temu duga
journalism: kewartawanan
journalist: wartawan
journey: perjalanan
joy: kegembiraan
judge-contest: juri
judgment: pertimbangan
juice: jus
key: kunci
kind: jenis
kitchen: dapur
kitten: anak kucing
knack: bakat
knife: pisau
laboratory: makmal
lack-noun: kekurangan
ladder: tangga
lake: tasik
landlady: tuan rumah
landlord: tuan rumah
language: bahasa
lap: riba
laptop: komputer riba
lawyer: peguam
leak-noun: kebocoran
lease: perjanjian sewa
lecture: syarahan
lesson: pelajaran
letter: surat
lettuce: daun salad
library: perpustakaan
life: hidup
light: cahaya
light-lamp: lampu
lighting: pencahayaan
likelihood: kemungkinan
list: senarai
loan: pinjaman
logo: logo
loss: kehilangan
luck: nasib
luggage: bagasi
malfunction: kerosakan
malice: niat jahat
man: lelaki
manager: pengurus
manufacturer: pengeluar
manuscript: manuskrip
map: peta
marathon: maraton
mark: kesan
market: pasar
marriage: perkahwinan
masterpiece: karya agung
material: bahan
matter: perkara
meadow: padang rumput
meal: hidangan
meaning: makna
meat: daging
mechanic: mekanik
mechanism: mekanisme
medal: pingat
medication: ubat
medicine: ubat
meeting: mesyuarat
melody: melodi
memory: ingatan
memory-recollection: kenangan
menu: menu
merger: penggabungan
merit: kelebihan
message: mesej
method: kaedah
methodology: metodologi
microscope: mikroskop
middle: bahagian tengah
midnight: tengah malam
milk: susu
mill: kilang tepung
millionaire: jutawan
mind: fikiran
minute: minit
mirror: cermin
mistake: kesilapan
misunderstanding: salah faham
mixture: adunan
model-original: model
moment: saat
monday: Isnin
money: wang
month: bulan
moonlight: cahaya bulan
morning: pagi
mother: ibu
motorcycle: motosikal
mountain: gunung
mountaineer: pendaki gunung
mouse: tikus
mouth: mulut
movie: filem
museum: muzium
mushroom: cendawan
music: muzik
musical-instrument: alat muzik
mystery: misteri
name: nama
nap: tidur siang
necessity: keperluan
necklace: rantai leher
neighbor: jiran
neighborhood: kawasan perumahan
news: berita
newspaper: akhbar
night: malam
noise: bunyi
noon: tengah hari
north: utara
nose: hidung
nostalgia: nostalgia
note: nota
novel: novel
number: nombor
nurse: jururawat
object: benda
obligation: kewajipan
ocean: lautan
offer-noun: tawaran
office: pejabat
old-age: usia tua
older-brother: abang
olive: buah zaitun
onion: bawang
opinion: pendapat
optimist: optimis
option: pilihan
orchard: dusun
orchestra: orkestra
origin: asal usul
outcome: hasil
outset: awal
outside: luar
owl: burung hantu
package: bungkusan
page: halaman
pain: kesakitan
painting: lukisan
pan: kuali
pancake: lempeng
panorama: panorama
parasite: parasit
parent: ibu bapa
park: taman
parrot: burung nuri
part: bahagian
participant: peserta
party: majlis
party-contract: pihak
passenger: penumpang
passport: pasport
past-noun: masa lalu
pasta: pasta
path: denai
patience: kesabaran
patient: pesakit
payment: bayaran
peach: buah pic
peanut: kacang tanah
pear: buah pir
peasant: petani
pedestrian: pejalan kaki
pencil: pensel
peninsula: semenanjung
pension: pencen
people: orang
person: orang
pessimist: pesimis
pharmacy: farmasi
philanthropist: dermawan
phone: telefon
photo: gambar
piano: piano
picnic: perkelahan
pie: pai
piece: potong
pigeon: merpati
pill: pil
pine-tree: pokok pain
pineapple: nanas
pizza: piza
place: tempat
plan: rancangan
plane: kapal terbang
planet: planet
plant: tumbuhan
plastic: plastik
plate: pinggan
platform: platform
plumber: tukang paip
plumbing: saluran paip
population: penduduk
porch: anjung
portrait: potret
possibility: kemungkinan
postcard: poskad
posterity: generasi akan datang
pot: periuk
potato: kentang
precision: ketepatan
preconception: prasangka
predecessor: pendahulu
presentation: pembentangan
price: harga
printer: pencetak
prize: hadiah
problem: masalah
procedure: prosedur
profession: kerjaya
professional-noun: profesional
professor: profesor
profit: keuntungan
profitability: keuntungan
progress: kemajuan
project: projek
proof: bukti
proposal: cadangan
proposition: tawaran
publisher: penerbit
pumpkin: labu
puppy: anak anjing
purpose: tujuan
qualm: rasa waswas
queen: ratu
question: soalan
radiator: radiator
rain: hujan
rainbow: pelangi
raincoat: baju hujan
reader: pembaca
reason: sebab
reassurance: rasa selamat
receipt: resit
recipe: resipi
recluse: orang yang menyendiri
reconciliation: perdamaian
refrigerator: peti sejuk
refund: bayaran balik
region: wilayah
remark: kata-kata
remorse: penyesalan
removal: pembuangan
rent-noun: sewa
repair-noun: pembaikan
report: laporan
reproach: teguran
requirement: keperluan
research: penyelidikan
researcher: penyelidik
resemblance: kemiripan
reservation: tempahan
resident: penduduk
resilience: ketabahan
resource: sumber
restaurant: restoran
restoration: pemulihan
restroom: tandas
result: keputusan
rice: nasi
rift: perpecahan
right-entitlement: hak
ring: cincin
risk: risiko
river: sungai
road: jalan
rock: batu
room: bilik
roommate: rakan sebilik
route: laluan
routine: rutin
rug: permaidani
rule: peraturan
rumor: khabar angin
runner: pelari
sacrifice: pengorbanan
safety: keselamatan
sailor: kelasi
salad: salad
salary: gaji
sale: jualan
salt: garam
sample: sampel
sandal: sandal
sandwich: sandwic
sarcasm: sindiran
saturday: Sabtu
sauce: sos
savings: wang simpanan
scarf: skarf
schedule: jadual
scholarship: biasiswa
school: sekolah
science: sains
scientist: saintis
scooter: skuter
screenplay: lakon layar
seat: tempat duduk
second-time: saat
seed: biji benih
seedling: anak pokok
seller: penjual
seminar: seminar
sequel: sambungan
service-transport: perkhidmatan
setback: halangan
shame: rasa malu
share-stock: saham
shelf: rak
shift: syif
ship: kapal
shirt: kemeja
shoe: kasut
shoelace: tali kasut
shower: pancuran
side: sisi
side-effect: kesan sampingan
silence: kesunyian
silhouette: bayangan
simplicity: kesederhanaan
situation: keadaan
sketch: lakaran
sketchbook: buku lakaran
sleep-noun: tidur
slice: hirisan
smell-noun: bau
smile-noun: senyuman
snail: siput
snowstorm: ribut salji
soap: sabun
soccer: bola sepak
sofa: sofa
soil: tanah
solitude: kesendirian
solution: penyelesaian
son: anak lelaki
song: lagu
sorrow: kesedihan
soul: jiwa
soup: sup
south: selatan
souvenir: cenderamata
species: spesies
specimen: spesimen
speech: ucapan
spelling: ejaan
spice: rempah
spider: labah-labah
spontaneity: kespontanan
spoon: sudu
spoonful: sudu
spring: musim bunga
stain: kotoran
staircase: tangga
stairs: tangga
stamina: stamina
star: bintang
state: keadaan
station: stesen
steel: keluli
stew: stew
stomachache: sakit perut
store: kedai
storm: ribut
story: cerita
stove: dapur
stranger: orang asing
street: jalan
strength: kekuatan
stress: tekanan
strong-point: kelebihan
student: pelajar
studio: studio
study-noun: kajian
subordinate: orang bawahan
subsidy: subsidi
subtitle: sari kata
suburb: pinggir bandar
success: kejayaan
sugar: gula
suit: sut
suitcase: beg pakaian
summer: musim panas
summit: puncak
sunday: Ahad
sunrise: matahari terbit
sunset: matahari terbenam
supplier: pembekal
suspension: penggantungan
sweater: baju panas
synopsis: sinopsis
table: meja
tactic: taktik
talent: bakat
task: tugas
taxi: teksi
tea: teh
teacher: guru
tear: air mata
technical-drawing: lukisan teknikal
telescope: teleskop
temptation: godaan
tenacity: kegigihan
tenant: penyewa
tennis: tenis
terms: syarat
terrace: teres
terrain: bentuk muka bumi
theater: teater
theory: teori
thermometer: termometer
thesis: tesis
thief: pencuri
thing: benda
thirst: dahaga
ticket: tiket
tide: air pasang
time: masa
time-occasion: kali
times-period: masa
timidity: sifat pemalu
tomato: tomato
tone: nada
top: puncak
tourist: pelancong
towel: tuala
town: bandar
traffic: lalu lintas
traffic-light: lampu isyarat
train: kereta api
tram: trem
traveler: pengembara
tree: pokok
trifle: perkara remeh
trip: perjalanan
truck: lori
trust-noun: kepercayaan
truth: kebenaran
tuesday: Selasa
tulip: tulip
tunnel: terowong
umbrella: payung
university: universiti
use-benefit: guna
vaccine: vaksin
valley: lembah
value: nilai
van: van
vase: pasu
vegetable: sayur
vegetation: tumbuh-tumbuhan
ventilation: pengudaraan
verge: ambang
vicinity: sekitar
village: kampung
villager: orang kampung
vinegar: cuka
violet: bunga violet
violin: biola
virtuoso: virtuoso
visa: visa
visit-noun: kunjungan
visitor: pelawat
voice: suara
volcano: gunung berapi
volunteer: sukarelawan
wage: upah
wait-noun: penantian
waiter: pelayan
walk-noun: bersiar-siar
wallet: dompet
warning: amaran
washing-machine: mesin basuh
watch-noun: jam tangan
water: air
waterfall: air terjun
waterfront: tepi laut
wave: gelombang
way: cara
way-route: jalan
website: laman web
wedding: majlis perkahwinan
wedding-dress: gaun pengantin
weed: rumpai
week: minggu
whale: ikan paus
wheat: gandum
wife: isteri
wildflower: bunga liar
wind: angin
window: tingkap
winner: pemenang
winter: musim sejuk
woman: wanita
wood: kayu
word: perkataan
work-noun: kerja
worker: pekerja
workshop: bengkel
world: dunia
wound: luka
wrist: pergelangan tangan
writer: penulis
yacht: kapal layar
year: tahun
yoga: yoga
younger-sister: adik perempuan
youth: zaman muda
zoology: zoologi
able: mampu
absurd: tidak masuk akal
accustomed: biasa
additional: tambahan
affordable: mampu milik
afraid: takut
aghast: terperanjat
allergic: alah
alone: seorang diri
ancient: purba
annual: tahunan
antique: antik
apprehensive: gelisah
arduous: sukar
asleep: tidur
astonished: hairan
austere: serba sederhana
averse: keberatan
bad: teruk
beautiful: cantik
big: besar
black: hitam
blue: biru
brave: berani
bright: terang
brown: perang
bureaucratic: birokratik
busy: sibuk
callous: tidak berhati perut
candid: jujur
certain: yakin
cheap: murah
chilly: dingin
clean: bersih
clear: jelas
close-adj: rapat
closed: tutup
coastal: pesisir
cognitive: kognitif
cold: sejuk
comfortable: selesa
conciliatory: berlembut
conscientious: tekun
contemporary: kontemporari
contractual: kontrak
convenient: sesuai
convinced: yakin
correct: betul
counterproductive: memakan diri
cozy: nyaman
credible: boleh dipercayai
crowded: sesak
curious: ingin tahu
cynical: sinis
daily: harian
dangerous: berbahaya
daunting: menggerunkan
dear: sayang
delicious: sedap
delighted: gembira
demanding: cerewet
dense: tebal
derelict: terbiar
detailed: terperinci
detrimental: memudaratkan
different: berbeza
difficult: sukar
disparaging: menghina
distant: jauh
dry: kering
durable: tahan lama
easy: mudah
eccentric: eksentrik
elaborate: rumit
elated: gembira
elderly: tua
elegant: segak
embarrassed: malu
eminent: terkemuka
empty: kosong
energetic: cergas
enormous: gergasi
entitled: berhak
ephemeral: sementara
ethical: beretika
exhausted: keletihan
exhausting: meletihkan
expensive: mahal
experienced: berpengalaman
extra: tambahan
fake: palsu
familiar: dikenali
famous: terkenal
fascinating: menarik
faulty: rosak
favorite: kegemaran
ferocious: garang
financial: kewangan
fine-acceptable: boleh
first: pertama
fixed: tetap
flexible: fleksibel
forgetful: pelupa
forlorn: sugul
formal: rasmi
former-first: yang pertama
formidable: hebat
free-of-charge: percuma
fresh: segar
fried: bergoreng
full: penuh
furious: berang
future-adj: akan datang
generous: murah hati
gentle: lembut
genuine: sejati
glad: gembira
gloomy: muram
good: baik
great-degree: besar
green: hijau
haphazard: tidak teratur
happy: gembira
harmless: tidak berbahaya
haughty: angkuh
heavy: berat
heavy-intense: lebat
helpful: membantu
heroic: gagah berani
high: tinggi
horrible: teruk
hostile: bermusuhan
hot: panas
huge: sangat besar
human: manusia
hungry: lapar
icy: sejuk membeku
immense: tidak terhingga
impeccable: sempurna
imperceptible: tidak ketara
impossible: mustahil
independent: bebas
indignant: berang
inexcusable: tidak dapat dimaafkan
infallible: tidak pernah silap
ingenious: bijak
inscrutable: penuh rahsia
insensitive: tidak sensitif
insightful: bernas
ironic: ironis
isolated: terpencil
knowledgeable: berpengetahuan
large: besar
last: terakhir
last-previous: lepas
lasting: berkekalan
late: lewat
latter: yang kedua
lazy: malas
likely: berkemungkinan
limitless: tidak terhad
local: tempatan
lonely: kesepian
long: panjang
lost: sesat
loud: kuat
low: rendah
ludicrous: menggelikan hati
lyrical: puitis
magnanimous: berlapang dada
magnificent: hebat
main: utama
married: berkahwin
meager: sedikit
medieval: zaman pertengahan
melancholy: sayu
meteorological: meteorologi
methodical: sistematik
meticulous: teliti
mild: ringan
mistaken: silap
modern: moden
modest-small: kecil
monotonous: membosankan
monthly: bulanan
naive: naif
narrow: sempit
near-adj: dekat
necessary: perlu
negligible: tidak ketara
new: baharu
next: depan
nice: bagus
noisy: bising
numb: kebas
obliged: wajib
offended: tersinggung
old: lama
only-adj: satu-satunya
optimistic: optimistik
opulent: mewah
orange-color: jingga
ornate: berukir
outmoded: ketinggalan zaman
painstaking: bersusah payah
paramount: paling penting
perceptive: tajam akal
perfect: sempurna
phenomenal: luar biasa
plain: biasa
plausible: munasabah
pleasant: menyenangkan
poisonous: beracun
popular: popular
possible: mungkin
precious: berharga
prestigious: berprestij
profound: mendalam
prohibitive: terlalu mahal
prone: mudah terdedah
proud: bangga
public: umum
punctual: menepati masa
quiet: tenang
rare: jarang ditemui
raw: mentah
ready: sedia
realistic: realistik
reasonable: berpatutan
red: merah
refreshing: menyegarkan
regular: berkala
reliable: boleh diharap
relieved: lega
remarkable: mengagumkan
resounding: gemuruh
retired: bersara
rickety: goyah
right-person: betul
rural: luar bandar
safe: selamat
salty: masin
same: sama
sarcastic: suka menyindir
satisfied: berpuas hati
scared: takut
second: kedua
sedentary: banyak duduk
sensible: waras
sentimental: sentimental
serious: serius
sharp: tajam
short: pendek
sick: sakit
small: kecil
smooth: licin
soft: lembut
solar: suria
sole: tunggal
solitary: bersendirian
spacious: luas
spare: simpanan
special: istimewa
spicy: pedas
spontaneous: spontan
steep: curam
still-motionless: diam
strange: pelik
stray: terbiar
stressful: penuh tekanan
strict: tegas
stringent: ketat
structural: struktur
stuffy: pengap
suburban: pinggir bandar
superficial: cetek
superfluous: tidak perlu
surprised: terkejut
tacit: tersirat
tactful: berhemah
talented: berbakat
tall: tinggi
technical: teknikal
tedious: menjemukan
third: ketiga
thoughtful: bertimbang rasa
timid: pemalu
tiny: kecil
tired: letih
touched: terharu
tranquil: tenteram
treacherous: berbahaya
true: benar
unable: tidak dapat
unaware: tidak sedar
uncanny: luar biasa
unemployed: menganggur
unequivocal: jelas
unexpected: tidak dijangka
unlikely: tidak mungkin
unnerving: meresahkan
unusual: luar biasa
upset: berkecil hati
urban: bandar
urgent: mendesak
useful: berguna
useless: tidak berguna
warm: hangat
wary: berwaspada
wealthy: kaya
well-paid: bergaji lumayan
white: putih
whole: seluruh
wild: liar
wise: bijak
wooden: kayu
worth: berbaloi
young: muda
abroad: di luar negara
admittedly: memang
again: lagi
ahead: ke hadapan
all-the-more: lebih-lebih lagi
almost: hampir
already: sudah
always: sentiasa
anyway: lagipun
at-first: pada mulanya
at-least: sekurang-kurangnya
at-that-time: ketika itu
away: jauh
back: kembali
barely: hampir tidak
beforehand: terlebih dahulu
bravely: dengan berani
by-mistake: secara tidak sengaja
calmly: dengan tenang
carefully: berhati-hati
clearly: dengan jelas
completely: sepenuhnya
confidently: dengan yakin
constantly: tanpa henti
correctly: dengan betul
desperately: benar-benar
differently: secara berbeza
diligently: dengan tekun
earlier: lebih awal
early: awal
easily: dengan mudah
enormously: amat
entirely: sepenuhnya
eventually: akhirnya
ever: pernah
everywhere: di merata tempat
exactly: betul-betul
far: jauh
fiercely: bermati-matian
finally: akhirnya
first-adv: dahulu
first-time: pertama kali
fluently: dengan fasih
for-free: secara percuma
formerly: dahulu
frankly: terus terang
generally: umumnya
generously: dengan murah hati
gently: perlahan-lahan
gladly: dengan senang hati
happily: dengan gembira
hard-adv: bersungguh-sungguh
hardly: baru sahaja
hardly-ironic: bukanlah
heavily: lebat
here: di sini
high-adv: tinggi
hysterically: tidak keruan
immediately: segera
in-detail: secara terperinci
in-person: secara bersemuka
incidentally: kebetulan
indefinitely: sehingga dimaklumkan kelak
inside-adv: di dalam
instinctively: secara spontan
irrevocably: secara muktamad
just: baru sahaja
last-night: malam tadi
late-adv: lewat
later: kemudian
legally: secara sah
long-ago: sudah lama
long-time: lama
loudly: dengan kuat
necessarily: semestinya
nervously: dengan gugup
never: tidak pernah
nevertheless: namun
normally: biasanya
notoriously: terkenal
now: sekarang
of-course: sudah tentu
often: sering
on-reflection: setelah difikirkan semula
on-time: tepat pada masanya
once: sekali
once-formerly: dahulu
one-day: suatu hari
online: dalam talian
outdoors: di luar
outside-adv: di luar
overnight: semalaman
patiently: dengan sabar
perhaps: barangkali
precisely: tepat
probably: mungkin
proudly: dengan bangga
quickly: dengan cepat
quietly: dengan senyap
quite-possibly: mungkin juga
rarely: jarang
rather: agak
really: benar-benar
reluctantly: dengan berat hati
respectively: masing-masing
right-direction: kanan
secretly: diam-diam
seldom: jarang
significantly: dengan ketara
silently: tanpa bersuara
simply: cuma
slightly: sedikit
slowly: perlahan
smugly: dengan bongkak
sometimes: kadang-kadang
somewhat: agak
soon: tidak lama lagi
still: masih
substantially: dengan ketara
suddenly: tiba-tiba
sufficiently: cukup
surreptitiously: secara senyap-senyap
terribly: amat
there: di sana
today: hari ini
together: bersama
tomorrow: esok
tonight: malam ini
twice: dua kali
unfortunately: malangnya
unusually: luar biasa
upstairs: di tingkat atas
usually: biasanya
warmly: dengan mesra
well: dengan baik
wholly: sama sekali
wistfully: dengan penuh harapan
yesterday: semalam
yet: lagi
