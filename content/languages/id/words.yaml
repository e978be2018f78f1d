mia: Mia
ms-novak: Bu Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Pak Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Kanada
india: India
paris: Paris
tokyo: Tokyo
a-few: beberapa
a-little: sedikit
about: tentang
about-to: hampir
across: melintasi
after: setelah
against: melawan
ago: yang lalu
all: semua
along: sepanjang
also: juga
although: meskipun
among: di antara
and: dan
any: mana pun
anyone: siapa pun
anything: apa pun
anything-but: sama sekali tidak
around: sekeliling
as: sebagai
as-if: seolah-olah
as-long-as: asalkan
as-soon-as: begitu
at: di
because: karena
because-of: karena
before: sebelum
behind: di belakang
between: antara
both: keduanya
but: tetapi
but-rather: melainkan
by: oleh
congratulations: selamat
despite: meskipun
down: ke bawah
during: selama
each-other: saling
eight: delapan
either: entah
enough: cukup
even: bahkan
even-if: sekalipun
every: setiap
everyone: semua orang
everything: semuanya
excuse-me: permisi
far-from: bukannya
few: sedikit
five: lima
for: untuk
for-duration: selama
forty: empat puluh
four: empat
from: dari
he: dia
her: -nya
his: -nya
how: bagaimana
how-long: berapa lama
how-many: berapa
how-much: berapa
however: namun
i: saya
if: kalau
in: di
in-accordance-with: sesuai dengan
in-case: kalau-kalau
in-front: di depan
in-terms-of: dari segi
in-view-of: mengingat
instead-of: alih-alih
into: ke dalam
it: itu
its: -nya
judging-by: dilihat dari
just-as: sebagaimana
least: paling sedikit
less: lebih sedikit
let-alone: apalagi
like-similar: seperti
little-amount: sedikit
many: banyak
million: juta
more: lebih
most: paling
much: banyak
my: milik saya
near: dekat
neither: tidak juga
next-to: di samping
nine: sembilan
no: tidak
no-matter: tidak peduli
no-sooner: baru saja
nobody: tak seorang pun
none: tidak ada
nor: maupun
not: tidak
nothing: tak satu pun
oclock: pukul
of: dari
on: di atas
on-condition-that: dengan syarat
one: satu
one-general: orang
only: hanya
or: atau
other: lain
otherwise: kalau tidak
our: milik kami/kita
out: ke luar
outside-of: di luar
over: di atas
owing-to: akibat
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
some: sebagian
someone: seseorang
something: sesuatu
sorry: maaf
such: seperti itu
ten: sepuluh
than: daripada
thank-you: terima kasih
that: itu
that-clause: bahwa
their: milik mereka
then: lalu
they: mereka
thirty: tiga puluh
this: ini
three: tiga
through: melalui
throughout: sepanjang
thus: demikian
to: ke
too: terlalu
toward: ke arah
twelve: dua belas
twenty: dua puluh
two: dua
under: di bawah
unless: kecuali
until: sampai
up: ke atas
very: sangat
we: kami/kita
what: apa
whatever: apa pun
when: kapan
when-link: ketika
where: di mana
where-from: dari mana
where-link: tempat
where-to: ke mana
whereas: sedangkan
wherever: ke mana pun
whether: apakah
which: mana
whichever: mana pun
while: saat
who: siapa
whoever: siapa pun
whose: milik siapa
whose-link: yang
why: mengapa
with: dengan
with-all-due-respect: dengan segala hormat
with-regard-to: sehubungan dengan
within: dalam waktu
without: tanpa
yes: ya
you: kamu
you-plural: kalian
your: milikmu
abhor: membenci
accept: menerima
accrue: bertambah
act: bertindak
add: menambahkan
adhere: menaati
admire: mengagumi
admit: mengakui
adore: menggemari
affect: memengaruhi
afford: mampu membeli
agree-consent: setuju
alleviate: meredakan
allot: mengalokasikan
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
automate: mengotomatiskan
avoid: menghindari
babysit: menjaga anak
bake: memanggang
bark: menggonggong
be: adalah
become: menjadi
beg: memohon
begin: mulai
believe: percaya
belong: termasuk
bequeath: mewariskan
blame: menyalahkan
blow: bertiup
boil: merebus
book-verb: memesan
borrow: meminjam
break-down: rusak
break-intransitive: patah
bring: membawa
brood: merenungi
build: membangun
burn: menghanguskan
burn-intransitive: gosong
buy: membeli
call: menelepon
call-name: menyebut
calm-verb: menenangkan
can: bisa
cancel: membatalkan
carry: membawa
catch: menangkap
catch-fire: terbakar
catch-transport: sempat naik
cause: menyebabkan
celebrate: merayakan
change: mengubah
change-intransitive: berubah
change-mind: berubah pikiran
charge-battery: mengecas
cheat-swindle: menipu
check: memeriksa
chew: mengunyah
choose: memilih
chop: mencincang
clap: bertepuk tangan
clean-verb: membersihkan
clear-disperse: sirna
climb: memanjat
close: menutup
clutch: menggenggam
collaborate: bekerja sama
collect: mengoleksi
collide: bertabrakan
come: datang
commute: pulang pergi
compare: membandingkan
complain: mengeluh
complicate: mempersulit
comply: mematuhi
concede: mengakui
concentrate: berkonsentrasi
conclude: menyimpulkan
condone: memaklumi
confess: mengaku
confide: mencurahkan isi hati
confirm: mengonfirmasi
confuse-mix-up: keliru
consider: mempertimbangkan
consider-regard: menganggap
consult: berkonsultasi
contain: berisi
continue: terus
cook: memasak
cooperate: bekerja sama
cost: berharga
cough: batuk
crawl: merayap
create: membuat
creep: mengendap-endap
criticize: mengkritik
cross: menyeberangi
cry: menangis
cut: memotong
damage-verb: merusak
dance: menari
daydream: melamun
deceive: menipu
decide: memutuskan
decline: menolak
decorate: menghias
deliver: mengantar
demand: menuntut
demolish: membongkar
depend: bergantung
deprive: merampas
descend: turun
describe: menggambarkan
design-verb: merancang
destroy: merusak
die: meninggal
diminish: berkurang
dine: bersantap
disappear: menghilang
discover: menemukan
discuss: membahas
disperse: bubar
do: melakukan
donate: menyumbangkan
draw: menggambar
drink: minum
drive: menyetir
drown: tenggelam
dye: mewarnai
eat: makan
ebb: surut
echo-verb: bergema
edit: menyunting
emulate: meneladani
end-verb: berakhir
enter: masuk
estimate: memperkirakan
evoke: membangkitkan
exaggerate: melebih-lebihkan
examine: mengkaji
excuse-verb: membenarkan
exist: ada
exit: keluar
expect: memperkirakan
expire: kedaluwarsa
explain: menjelaskan
express: menyampaikan
fabricate: mengarang
fail: gagal
fail-to: lalai
fall: jatuh
fall-asleep: tertidur
fear-verb: takut
feed: memberi makan
feel: merasa
feign: berpura-pura
fight: berjuang
finance-verb: membiayai
find: menemukan
finish: menyelesaikan
finish-rank: meraih peringkat
fish-verb: memancing
fit: pas
fix: memperbaiki
flatter: menyanjung
flicker: berkedip-kedip
flourish: tumbuh subur
fluctuate: naik turun
fly: terbang
follow: mengikuti
follow-advice: mengikuti
follow-logically: berarti
forfeit: kehilangan
forget: lupa
forgive: memaafkan
formulate: merumuskan
frown: mengerutkan dahi
fry: menggoreng
fulfill: memenuhi
gasp: terkesiap
gather: berkumpul
gaze: memandangi
get: mendapat
giggle: terkikik
give: memberi
gnaw: menggerogoti
go: pergi
go-out: keluar
go-shopping: berbelanja
grab: meraih
grow: bertambah
grow-up: tumbuh besar
grumble: menggerutu
haggle: menawar
hand-out: membagikan
hand-verb: menyerahkan
hang: tergantung
happen: terjadi
harm-verb: merusak
hate: benci
have: punya
hear: mendengar
help: membantu
herald: menandakan
hesitate: ragu
hinder: menghambat
hire: mempekerjakan
hit: memukul
hold: memegang
hold-event: mengadakan
honk: membunyikan klakson
huddle: berkerumun
hug: memeluk
hunt: berburu
hurt-injure: cedera
identify: mengidentifikasi
ignore: mengabaikan
include: termasuk
influence-verb: memengaruhi
inherit: mewarisi
insist: mendesak
inspire: mengilhami
interrupt: menyela
interview-verb: mewawancarai
invite: mengundang
iron-verb: menyetrika
itch: gatal
keep: menyimpan
keep-store: menyimpan
kiss: mencium
knit: merajut
know: tahu
know-person: kenal
lack: kekurangan
lament: meratapi
land-verb: mendarat
last-verb: berlangsung
laugh: tertawa
lead-to: menghasilkan
learn: belajar
leave: berangkat
leave-behind: meninggalkan
leave-in-state: membuat
lend: meminjamkan
let: membiarkan
lie: terhampar
like: suka
listen: mendengarkan
live: tinggal
lock: mengunci
look: melihat
look-for: mencari
look-seem: terlihat
lose: kehilangan
lose-game: kalah
love: mencintai
maintain: merawat
make: membuat
manage: berhasil
march-verb: berbaris
may: mungkin
may-allowed: boleh
mean: berarti
measure: mengukur
mediate: menengahi
meet: bertemu
meet-satisfy: memenuhi
melt: meleleh
mention: menyebutkan
misplace: salah menaruh
miss: ketinggalan
miss-event: melewatkan
misunderstand: salah memahami
move: bergerak
multiply: berlipat ganda
must: harus
must-deduction: pasti
need: perlu
neglect: menelantarkan
nod: mengangguk
notice: menyadari
obey: mematuhi
offend: menyinggung
offer: menawarkan
open: membuka
order: memesan
outweigh: melebihi
overestimate: menilai terlalu tinggi
oversee: mengawasi
own-verb: memiliki
pack: mengemas
paint: mengecat
pass: lewat
pass-exam: lulus
pay: membayar
peel: mengupas
perch: bertengger
pin-verb: menyematkan
plan-verb: berencana
play: bermain
play-music: bermain
plummet: anjlok
plunge: terjun
portray: menggambarkan
postpone: menunda
pounce: menerkam
pound-beat: berdebar
practice-verb: berlatih
praise: memuji
prefer: lebih suka
prepare: menyiapkan
press: menekan
print: mencetak
prolong: memperpanjang
promise: berjanji
pronounce: mengucapkan
protect: melindungi
prove: membuktikan
provoke: memicu
publish: menerbitkan
pull: menarik
push: mendorong
put: menaruh
rain-verb: hujan
raise: menaikkan
raise-question: mengangkat
reach: sampai
read: membaca
realize: menyadari
reassure: menenangkan
rebuild: membangun kembali
rebuke: menegur
receive: menerima
recognize: mengenali
recommend: menyarankan
reduce: mengurangi
refund-verb: mengembalikan
refuse: menolak
register: mendaftar
regret: menyesal
reject: menolak
relax: rileks
rely: mengandalkan
remain: tetap
remember: ingat
reminisce: mengenang
remove: menyingkirkan
renew: memperpanjang
renovate: merenovasi
rent-verb: menyewa
repair: memperbaiki
repay: melunasi
reply: membalas
report-verb: mengabarkan
require: mewajibkan
rescue: menyelamatkan
resent: kesal
resign: mengundurkan diri
respect-verb: menghormati
respond: menanggapi
return: kembali
revise: merevisi
ring-verb: berbunyi
rise: naik
rub: menggosok
ruin: merusak
rumble: bergemuruh
run: berlari
run-away: kabur
rush-in: bergegas masuk
rustle: bergemeresik
sacrifice-verb: berkorban
sail: berlayar
save: menyelamatkan
save-economize: menghemat
save-money: menabung
say: berkata
scrutinize: mencermati
search: mencari
search-through: menggeledah
see: melihat
seem: tampaknya
sell: menjual
send: mengirim
serve: menyajikan
set-clock: menyetel
share: berbagi
shave: bercukur
shimmer: berkilauan
should: sebaiknya
shout: berteriak
show: menunjukkan
shrink: menyusut
sigh: menghela napas
sign: menandatangani
sing: bernyanyi
singe: hangus
sink-verb: tenggelam
sit: duduk
sit-down: duduk
skew: mendistorsi
sleep: tidur
smell: berbau
smile: tersenyum
snore: mendengkur
solve: memecahkan
sound-verb: terdengar
speak: berbicara
speculate: menerka-nerka
spend: menghabiskan
spend-time: menghabiskan
sprout: berkecambah
squander: menghamburkan
stand: berdiri
stand-up: berdiri
stare: menatap
start: mulai
stay: tinggal
steal: mencuri
step-verb: menginjak
stipulate: menetapkan
stir: mengaduk
stop: berhenti
stop-doing: berhenti
study: belajar
submit: mengajukan
subsidize: menyubsidi
substantiate: mendukung
succeed: berhasil
succumb: menyerah
suffer: menderita
suffice: mencukupi
suggest: mengusulkan
support: mendukung
survive: bertahan hidup
suspect: menduga
swap: bertukar
sweep: menyapu
swim: berenang
take: mengambil
take-medicine: minum
take-out: mengeluarkan
take-part: mengikuti
take-somewhere: membawa
take-time: memakan waktu
take-transport: naik
talk: mengobrol
taste-verb: mencicipi
teach: mengajari
teem: dipenuhi
tell: memberi tahu
tell-instruct: menyuruh
tend: cenderung
test-verb: menguji
thank: berterima kasih
think: berpikir
throw: melempar
tidy-verb: merapikan
tie: mengikat
touch: menyentuh
translate: menerjemahkan
travel: bepergian
treat-medically: mengobati
trust: memercayai
try: mencoba
try-on: mencoba
turn: berbelok
turn-back: berbalik arah
turn-off: mematikan
turn-out: ternyata
underestimate: meremehkan
understand: mengerti
unpack: membongkar
unplug: mencabut
unravel: mengungkap
update: memperbarui
use: memakai
value-verb: menghargai
vanish: lenyap
vindicate: membenarkan
visit: mengunjungi
wait: menunggu
wake-up: bangun
walk: berjalan kaki
want: mau
warn: memperingatkan
wash: mencuci
waste: membuang
watch: menonton
weaken: melemahkan
wear: memakai
whisper: berbisik
win: memenangkan
wish: berharap
withdraw: mundur
wonder: bertanya-tanya
work: bekerja
work-function: berfungsi
worry: khawatir
worry-someone: meresahkan
write: menulis
yawn: menguap
ability: kemampuan
accident: kecelakaan
accountant: akuntan
accuracy: ketepatan
address: alamat
admirer: pengagum
advantage: keuntungan
advertising: iklan
advice: saran
afternoon: sore
agility: ketangkasan
agreement: perjanjian
airline: maskapai
airport: bandara
alarm-clock: jam beker
amateur: amatir
amazement: rasa takjub
amount: jumlah
animal: hewan
ankle: pergelangan kaki
annex: gedung tambahan
anniversary: ulang tahun
anonymity: anonimitas
answer-noun: jawaban
anthology: antologi
anthropology: antropologi
apartment: apartemen
apology: permintaan maaf
applause: tepuk tangan
apple: apel
appliance: alat listrik
applicant: pelamar
application: permohonan
appointment: janji temu
apprentice: anak magang
apprenticeship: masa magang
april: April
aptitude: bakat
architect: arsitek
architecture: arsitektur
area: daerah
argument-quarrel: pertengkaran
armchair: kursi berlengan
army: pasukan
article: artikel
artifact: artefak
artist: seniman
assistant: asisten
attention: perhatian
audience: penonton
authenticity: keaslian
author: pengarang
back-body: punggung
backpack: ransel
backup: cadangan
bag: tas
baker: tukang roti
bakery: toko roti
balcony: balkon
bank: bank
banker: bankir
basement: ruang bawah tanah
basket: keranjang
bathroom: kamar mandi
beach: pantai
beard: jenggot
bed: tempat tidur
bedroom: kamar tidur
bee: lebah
beginner: pemula
beginning: awal
behavior: perilaku
bell: lonceng
belongings: barang bawaan
bench: bangku
beneficiary: ahli waris
bestseller: buku laris
bicycle: sepeda
bill: tagihan
biodiversity: keanekaragaman hayati
biology: biologi
birthday: ulang tahun
blanket: selimut
blister: lecet
boat: perahu
body: tubuh
bone: tulang
book: buku
booking: pemesanan
border: perbatasan
boss: atasan
bottle: botol
bottom: dasar
bouquet: buket
bowl: mangkuk
box: kotak
bracelet: gelang
branch: dahan
bread: roti
breakfast: sarapan
brevity: keringkasan
bribe: suap
bridge: jembatan
brochure: brosur
budget: anggaran
building: gedung
burglar: maling
bus: bus
butter: mentega
button: tombol
buyer: pembeli
cabbage: kubis
cable: kabel
cafe: kafe
cake: kue
calamity: malapetaka
calculation: perhitungan
campaign: kampanye
candidate: kandidat
candle: lilin
canoe: kano
car: mobil
carpenter: tukang kayu
carrot: wortel
case: keadaan
castle: kastel
cat: kucing
cave: gua
ceiling: langit-langit
celebrity: selebritas
cellar: gudang bawah tanah
cello: selo
century: abad
chair: kursi
change-noun: perubahan
chapter: bab
character-story: tokoh
cheese: keju
cherry: ceri
chess: catur
child: anak
chimney: cerobong asap
chocolate: cokelat
circle: lingkaran
claim-noun: pernyataan
classroom: kelas
client: klien
climate: iklim
clinic: klinik
clock: jam
closet: lemari
closing-time: jam tutup
coal: batu bara
coast: pesisir
coat: mantel
coffee: kopi
cold-noun: hawa dingin
collaboration: kerja sama
collapse-noun: keruntuhan
colleague: rekan kerja
collection: koleksi
color: warna
commodity: komoditas
communication: komunikasi
community: masyarakat
companionship: kebersamaan
company: perusahaan
compensation: ganti rugi
competition: lomba
complaint: keluhan
concern: pertimbangan
concert: konser
conductor: dirigen
conference: konferensi
conference-room: ruang rapat
confidence: percaya diri
conjecture: dugaan
consternation: kecemasan
constraint: keterbatasan
consultation: musyawarah
contest: lomba
contract: kontrak
contractor: kontraktor
cook-noun: koki
cookie: kue kering
cooking: memasak
copy: salinan
copy-imitation: tiruan
corner: sudut jalan
corporation: perusahaan
correlation: korelasi
cost-noun: biaya
cottage: pondok
counsel: nasihat
country: negara
countryside: pedesaan
course-direction: jalan
criterion: kriteria
critic: kritikus
criticism: kritik
crowd: kerumunan
crumb: remah
cup: cangkir
curator: kurator
current-water: arus
curtain: tirai
customer: pelanggan
cyclist: pesepeda
damage: kerusakan
data: data
date: tanggal
daughter: putri
dawn: fajar
day: hari
daytime: siang hari
debt: utang
decade: dekade
deceit: kebohongan
decision: keputusan
degree: kadar
delay: keterlambatan
delivery: pengiriman
demolition: pembongkaran
dentist: dokter gigi
deposit: uang muka
derision: cemoohan
desert: gurun
design: desain
desire: keinginan
desk: meja kerja
dessert: hidangan penutup
diagram: diagram
difference: perbedaan
dinner: makan malam
diploma: ijazah
director: direktur
discount: diskon
discovery: penemuan
dishes: piring
dismay: kecemasan
dispute: sengketa
doctor: dokter
document: dokumen
dog: anjing
doll: boneka
door: pintu
doubt-noun: keraguan
draft: draf
drawback: kerugian
drawing: gambar
dress: gaun
driver: sopir
drought: kekeringan
drudgery: kerja menjemukan
duty: kewajiban
eagle: elang
ear: telinga
economy: ekonomi
editor: editor
egg: telur
electricity: listrik
elephant: gajah
elevator: lift
embassy: kedutaan
employee: karyawan
employer: majikan
end: ujung
ending: bagian akhir
energy: energi
engine: mesin
engineer: insinyur
english: bahasa Inggris
entrance: pintu masuk
envelope: amplop
environment: lingkungan
equipment: peralatan
evening: malam
evidence: bukti
exam: ujian
exhibition: pameran
experience: pengalaman
experiment: percobaan
expert: pakar
explanation: penjelasan
explosion: ledakan
extent: taraf
extinction: kepunahan
eye: mata
fabric: kain
face: wajah
fact: kenyataan
factory: pabrik
fame: ketenaran
family: keluarga
farm: lahan pertanian
father: ayah
fatigue: kelelahan
fear: rasa takut
fence: pagar
ferry: feri
festival: festival
fever: demam
field: ladang
figure-number: angka
figure-person: sosok
final-match: final
finger: jari
fire-blaze: kebakaran
firefighter: pemadam kebakaran
fireplace: perapian
fish: ikan
flattery: sanjungan
flavor: rasa
flaw: kekurangan
flight: penerbangan
flood: banjir
flower: bunga
flute: seruling
fog: kabut
food: makanan
food-additive: bahan tambahan pangan
foot: kaki
forecast: prakiraan cuaca
fossil: fosil
fountain: air mancur
friday: Jumat
fridge: kulkas
friend: teman
friendship: persahabatan
fruit: buah
frustration: kekesalan
frying-pan: wajan
furniture: perabot
future: masa depan
gale: angin kencang
gallery: galeri
garage: garasi
garden: kebun
gardener: tukang kebun
garlic: bawang putih
gate: gerbang
gem: permata
genius: genius
gift: hadiah
glasses: kacamata
glove: sarung tangan
goalkeeper: kiper
goods: barang
goose: angsa
gourmet: penikmat kuliner
graduation: wisuda
grass: rumput
grievance: keluhan
guest: tamu
guidebook: buku panduan
guitar: gitar
gym: pusat kebugaran
habit: kebiasaan
hand: tangan
happiness: kebahagiaan
harbor: pelabuhan
hat: topi
head: kepala
headline: judul berita
heart: jantung
heating: pemanas
hedge: pagar tanaman
helicopter: helikopter
helmet: helm
help-noun: bantuan
hero: tokoh utama
hero-brave: pahlawan
heroine: tokoh utama wanita
highway: jalan tol
hill: bukit
holiday: hari libur
home: rumah
honey: madu
hospital: rumah sakit
hostel: hostel
hotel: hotel
hour: jam
house: rumah
hunger: rasa lapar
husband: suami
hypothesis: hipotesis
ice: es
ice-cream: es krim
idea: ide
idiosyncrasy: kebiasaan unik
illness: penyakit
income: penghasilan
infection: infeksi
ingredient: bahan
inheritance: warisan
injustice: ketidakadilan
insect: serangga
inside: dalam
inspection: pemeriksaan
instrument: alat musik
insurance: asuransi
intention: niat
interest-money: bunga
intermediary: perantara
intuition: intuisi
investigation: penyelidikan
investor: investor
invoice: faktur
iron: besi
island: pulau
itinerary: rute perjalanan
jacket: jas
jam: selai
jargon: jargon
jazz: jaz
job: pekerjaan
job-interview: wawancara
journalism: jurnalistik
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
laboratory: laboratorium
lack-noun: kekurangan
ladder: tangga
lake: danau
landlady: ibu kos
landlord: pemilik kontrakan
language: bahasa
lap: pangkuan
laptop: laptop
lawyer: pengacara
leak-noun: kebocoran
lease: kontrak sewa
lecture: kuliah
lesson: pelajaran
letter: surat
lettuce: selada
library: perpustakaan
life: hidup
light: cahaya
light-lamp: lampu
lighting: penerangan
likelihood: kemungkinan
list: daftar
loan: pinjaman
logo: logo
loss: hilangnya
luck: keberuntungan
luggage: barang bawaan
malfunction: gangguan
malice: niat jahat
man: pria
manager: manajer
manufacturer: produsen
manuscript: naskah
map: peta
marathon: maraton
mark: bekas
market: pasar
marriage: pernikahan
masterpiece: mahakarya
material: bahan
matter: persoalan
meadow: padang rumput
meal: hidangan
meaning: arti
meat: daging
mechanic: montir
mechanism: mekanisme
medal: medali
medication: obat
medicine: obat
meeting: rapat
melody: melodi
memory: ingatan
memory-recollection: kenangan
menu: menu
merger: merger
merit: kelebihan
message: pesan
method: metode
methodology: metodologi
microscope: mikroskop
middle: tengah
midnight: tengah malam
milk: susu
mill: penggilingan
millionaire: jutawan
mind: pikiran
minute: menit
mirror: cermin
mistake: kesalahan
misunderstanding: kesalahpahaman
mixture: adonan
model-original: model
moment: saat
monday: Senin
money: uang
month: bulan
moonlight: sinar bulan
morning: pagi
mother: ibu
motorcycle: sepeda motor
mountain: gunung
mountaineer: pendaki
mouse: tikus
mouth: mulut
movie: film
museum: museum
mushroom: jamur
music: musik
musical-instrument: alat musik
mystery: misteri
name: nama
nap: tidur siang
necessity: keharusan
necklace: kalung
neighbor: tetangga
neighborhood: lingkungan
news: kabar
newspaper: koran
night: malam
noise: bunyi
noon: tengah hari
north: utara
nose: hidung
nostalgia: kerinduan
note: catatan
novel: novel
number: nomor
nurse: perawat
object: benda
obligation: kewajiban
ocean: lautan
offer-noun: tawaran
office: kantor
old-age: masa tua
older-brother: kakak laki-laki
olive: zaitun
onion: bawang
opinion: pendapat
optimist: optimis
option: pilihan
orchard: kebun buah
orchestra: orkestra
origin: asal-usul
outcome: hasil
outset: awal
outside: luar
owl: burung hantu
package: paket
page: halaman
pain: nyeri
painting: lukisan
pan: wajan
pancake: panekuk
panorama: panorama
parasite: parasit
parent: orang tua
park: taman
parrot: burung nuri
part: bagian
participant: peserta
party: pesta
party-contract: pihak
passenger: penumpang
passport: paspor
past-noun: masa lalu
pasta: pasta
path: jalan setapak
patience: kesabaran
patient: pasien
payment: pembayaran
peach: persik
peanut: kacang tanah
pear: pir
peasant: petani
pedestrian: pejalan kaki
pencil: pensil
peninsula: semenanjung
pension: uang pensiun
people: orang
person: orang
pessimist: pesimis
pharmacy: apotek
philanthropist: dermawan
phone: telepon
photo: foto
piano: piano
picnic: piknik
pie: pai
piece: potongan
pigeon: merpati
pill: pil
pine-tree: pohon pinus
pineapple: nanas
pizza: piza
place: tempat
plan: rencana
plane: pesawat
planet: planet
plant: tanaman
plastic: plastik
plate: piring
platform: peron
plumber: tukang leding
plumbing: pipa air
population: penduduk
porch: beranda
portrait: potret
possibility: kemungkinan
postcard: kartu pos
posterity: anak cucu
pot: panci
potato: kentang
precision: ketelitian
preconception: prasangka
predecessor: pendahulu
presentation: presentasi
price: harga
printer: printer
prize: hadiah
problem: masalah
procedure: prosedur
profession: profesi
professional-noun: profesional
professor: profesor
profit: laba
profitability: keuntungan
progress: kemajuan
project: proyek
proof: bukti
proposal: usulan
proposition: penawaran
publisher: penerbit
pumpkin: labu
puppy: anak anjing
purpose: tujuan
qualm: keraguan
queen: ratu
question: pertanyaan
radiator: radiator
rain: hujan
rainbow: pelangi
raincoat: jas hujan
reader: pembaca
reason: alasan
reassurance: rasa aman
receipt: kuitansi
recipe: resep
recluse: penyendiri
reconciliation: perdamaian
refrigerator: kulkas
refund: pengembalian uang
region: wilayah
remark: ucapan
remorse: penyesalan
removal: pembersihan
rent-noun: uang sewa
repair-noun: perbaikan
report: laporan
reproach: teguran
requirement: persyaratan
research: penelitian
researcher: peneliti
resemblance: kemiripan
reservation: reservasi
resident: warga
resilience: ketangguhan
resource: sumber daya
restaurant: restoran
restoration: pemugaran
restroom: toilet
result: hasil
rice: nasi
rift: keretakan
right-entitlement: hak
ring: cincin
risk: risiko
river: sungai
road: jalan
rock: batu
room: kamar
roommate: teman sekamar
route: rute
routine: rutinitas
rug: karpet
rule: peraturan
rumor: desas-desus
runner: pelari
sacrifice: pengorbanan
safety: keselamatan
sailor: pelaut
salad: salad
salary: gaji
sale: jual beli
salt: garam
sample: sampel
sandal: sandal
sandwich: roti lapis
sarcasm: sindiran
saturday: Sabtu
sauce: saus
savings: tabungan
scarf: syal
schedule: jadwal
scholarship: beasiswa
school: sekolah
science: sains
scientist: ilmuwan
scooter: skuter
screenplay: skenario
seat: kursi
second-time: detik
seed: benih
seedling: bibit
seller: penjual
seminar: seminar
sequel: sekuel
service-transport: layanan
setback: kendala
shame: rasa malu
share-stock: saham
shelf: rak
shift: giliran kerja
ship: kapal
shirt: kemeja
shoe: sepatu
shoelace: tali sepatu
shower: pancuran
side: sisi
side-effect: efek samping
silence: keheningan
silhouette: siluet
simplicity: kesederhanaan
situation: situasi
sketch: sketsa
sketchbook: buku sketsa
sleep-noun: tidur
slice: irisan
smell-noun: aroma
smile-noun: senyum
snail: siput
snowstorm: badai salju
soap: sabun
soccer: sepak bola
sofa: sofa
soil: tanah
solitude: kesendirian
solution: solusi
son: putra
song: lagu
sorrow: kesedihan
soul: jiwa
soup: sup
south: selatan
souvenir: oleh-oleh
species: spesies
specimen: spesimen
speech: pidato
spelling: ejaan
spice: rempah
spider: laba-laba
spontaneity: spontanitas
spoon: sendok
spoonful: sendok
spring: musim semi
stain: noda
staircase: tangga
stairs: tangga
stamina: stamina
star: bintang
state: keadaan
station: stasiun
steel: baja
stew: semur
stomachache: sakit perut
store: toko
storm: badai
story: cerita
stove: kompor
stranger: orang asing
street: jalan
strength: kekuatan
stress: stres
strong-point: kelebihan
student: mahasiswa
studio: studio
study-noun: penelitian
subordinate: bawahan
subsidy: subsidi
subtitle: teks terjemahan
suburb: pinggiran kota
success: keberhasilan
sugar: gula
suit: setelan jas
suitcase: koper
summer: musim panas
summit: puncak
sunday: Minggu
sunrise: matahari terbit
sunset: matahari terbenam
supplier: pemasok
suspension: penghentian sementara
sweater: sweter
synopsis: sinopsis
table: meja
tactic: taktik
talent: bakat
task: tugas
taxi: taksi
tea: teh
teacher: guru
tear: air mata
technical-drawing: gambar teknik
telescope: teleskop
temptation: godaan
tenacity: kegigihan
tenant: penyewa
tennis: tenis
terms: persyaratan
terrace: teras
terrain: medan
theater: teater
theory: teori
thermometer: termometer
thesis: skripsi
thief: pencuri
thing: hal
thirst: rasa haus
ticket: tiket
tide: air pasang
time: waktu
time-occasion: kali
times-period: masa
timidity: sifat pemalu
tomato: tomat
tone: nada
top: puncak
tourist: turis
towel: handuk
town: kota
traffic: lalu lintas
traffic-light: lampu lalu lintas
train: kereta
tram: trem
traveler: musafir
tree: pohon
trifle: hal sepele
trip: perjalanan
truck: truk
trust-noun: kepercayaan
truth: kebenaran
tuesday: Selasa
tulip: tulip
tunnel: terowongan
umbrella: payung
university: universitas
use-benefit: guna
vaccine: vaksin
valley: lembah
value: nilai
van: mobil van
vase: vas
vegetable: sayur
vegetation: tumbuhan
ventilation: ventilasi
verge: ambang
vicinity: sekitar
village: desa
villager: penduduk desa
vinegar: cuka
violet: bunga violet
violin: biola
virtuoso: maestro
visa: visa
visit-noun: kunjungan
visitor: pengunjung
voice: suara
volcano: gunung berapi
volunteer: relawan
wage: upah
wait-noun: penantian
waiter: pelayan
walk-noun: jalan-jalan
wallet: dompet
warning: peringatan
washing-machine: mesin cuci
watch-noun: jam tangan
water: air
waterfall: air terjun
waterfront: tepi laut
wave: gelombang
way: cara
way-route: jalan
website: situs web
wedding: pernikahan
wedding-dress: gaun pengantin
weed: rumput liar
week: minggu
whale: paus
wheat: gandum
wife: istri
wildflower: bunga liar
wind: angin
window: jendela
winner: pemenang
winter: musim dingin
woman: wanita
wood: kayu
word: kata
work-noun: pekerjaan
worker: pekerja
workshop: bengkel
world: dunia
wound: luka
wrist: pergelangan tangan
writer: penulis
yacht: kapal pesiar
year: tahun
yoga: yoga
younger-sister: adik perempuan
youth: masa muda
zoology: zoologi
able: mampu
absurd: konyol
accustomed: terbiasa
additional: tambahan
affordable: terjangkau
afraid: takut
aghast: terperanjat
allergic: alergi
alone: sendirian
ancient: kuno
annual: tahunan
antique: antik
apprehensive: waswas
arduous: berat
asleep: tidur
astonished: tercengang
austere: bersahaja
averse: keberatan
bad: buruk
beautiful: indah
big: besar
black: hitam
blue: biru
brave: berani
bright: terang
brown: cokelat
bureaucratic: birokratis
busy: sibuk
callous: tak berperasaan
candid: jujur
certain: yakin
cheap: murah
chilly: dingin
clean: bersih
clear: jelas
close-adj: dekat
closed: tutup
coastal: pesisir
cognitive: kognitif
cold: dingin
comfortable: nyaman
conciliatory: bersahabat
conscientious: tekun
contemporary: kontemporer
contractual: kontraktual
convenient: cocok
convinced: yakin
correct: benar
counterproductive: kontraproduktif
cozy: nyaman
credible: tepercaya
crowded: penuh sesak
curious: penasaran
cynical: sinis
daily: sehari-hari
dangerous: berbahaya
daunting: berat
dear: sayang
delicious: enak
delighted: senang
demanding: banyak menuntut
dense: tebal
derelict: terbengkalai
detailed: terperinci
detrimental: merugikan
different: berbeda
difficult: sulit
disparaging: merendahkan
distant: jauh
dry: kering
durable: awet
easy: mudah
eccentric: eksentrik
elaborate: rumit
elated: gembira
elderly: lanjut usia
elegant: elegan
embarrassed: malu
eminent: terkemuka
empty: kosong
energetic: lincah
enormous: raksasa
entitled: berhak
ephemeral: fana
ethical: etis
exhausted: kelelahan
exhausting: melelahkan
expensive: mahal
experienced: berpengalaman
extra: tambahan
fake: palsu
familiar: akrab
famous: terkenal
fascinating: menakjubkan
faulty: rusak
favorite: favorit
ferocious: galak
financial: finansial
fine-acceptable: boleh
first: pertama
fixed: tetap
flexible: fleksibel
forgetful: pelupa
forlorn: merana
formal: resmi
former-first: yang pertama
formidable: mencengangkan
free-of-charge: gratis
fresh: segar
fried: goreng
full: penuh
furious: marah besar
future-adj: mendatang
generous: murah hati
gentle: lembut
genuine: sejati
glad: senang
gloomy: murung
good: bagus
great-degree: besar
green: hijau
haphazard: serampangan
happy: senang
harmless: tidak berbahaya
haughty: angkuh
heavy: berat
heavy-intense: deras
helpful: bermanfaat
heroic: gagah berani
high: tinggi
horrible: mengerikan
hostile: bermusuhan
hot: panas
huge: sangat besar
human: manusia
hungry: lapar
icy: sedingin es
immense: luar biasa
impeccable: sempurna
imperceptible: tak kentara
impossible: mustahil
independent: independen
indignant: gusar
inexcusable: tak termaafkan
infallible: sempurna
ingenious: cerdik
inscrutable: penuh teka-teki
insensitive: tidak peka
insightful: berwawasan
ironic: ironis
isolated: terisolasi
knowledgeable: berpengetahuan
large: besar
last: terakhir
last-previous: lalu
lasting: abadi
late: terlambat
latter: yang terakhir
lazy: malas
likely: mungkin
limitless: tak terbatas
local: setempat
lonely: kesepian
long: panjang
lost: tersesat
loud: keras
low: rendah
ludicrous: menggelikan
lyrical: puitis
magnanimous: berbesar hati
magnificent: menawan
main: utama
married: menikah
meager: minim
medieval: abad pertengahan
melancholy: sendu
meteorological: meteorologi
methodical: sistematis
meticulous: cermat
mild: ringan
mistaken: keliru
modern: modern
modest-small: pas-pasan
monotonous: monoton
monthly: bulanan
naive: naif
narrow: sempit
near-adj: dekat
necessary: perlu
negligible: tidak berarti
new: baru
next: depan
nice: bagus
noisy: bising
numb: mati rasa
obliged: wajib
offended: tersinggung
old: tua
only-adj: satu-satunya
optimistic: optimistis
opulent: mewah
orange-color: oranye
ornate: berukir
outmoded: ketinggalan zaman
painstaking: telaten
paramount: terpenting
perceptive: jeli
perfect: sempurna
phenomenal: luar biasa
plain: polos
plausible: masuk akal
pleasant: menyenangkan
poisonous: beracun
popular: populer
possible: mungkin
precious: berharga
prestigious: bergengsi
profound: mendalam
prohibitive: tak terjangkau
prone: rentan
proud: bangga
public: umum
punctual: tepat waktu
quiet: tenang
rare: langka
raw: mentah
ready: siap
realistic: realistis
reasonable: wajar
red: merah
refreshing: menyegarkan
regular: rutin
reliable: andal
relieved: lega
remarkable: mengagumkan
resounding: meriah
retired: pensiunan
rickety: reyot
right-person: benar
rural: pedesaan
safe: aman
salty: asin
same: sama
sarcastic: sarkastis
satisfied: puas
scared: takut
second: kedua
sedentary: kurang gerak
sensible: berakal sehat
sentimental: sentimental
serious: serius
sharp: tajam
short: pendek
sick: sakit
small: kecil
smooth: halus
soft: lembut
solar: surya
sole: satu-satunya
solitary: sendirian
spacious: luas
spare: cadangan
special: istimewa
spicy: pedas
spontaneous: dadakan
steep: terjal
still-motionless: diam
strange: aneh
stray: liar
stressful: penuh tekanan
strict: galak
stringent: ketat
structural: struktural
stuffy: pengap
suburban: pinggiran kota
superficial: dangkal
superfluous: mubazir
surprised: terkejut
tacit: tak terucap
tactful: santun
talented: berbakat
tall: tinggi
technical: teknis
tedious: membosankan
third: ketiga
thoughtful: pengertian
timid: pemalu
tiny: mungil
tired: lelah
touched: terharu
tranquil: tenang
treacherous: rawan
true: benar
unable: tidak mampu
unaware: tidak sadar
uncanny: mencengangkan
unemployed: menganggur
unequivocal: gamblang
unexpected: tak terduga
unlikely: kecil kemungkinannya
unnerving: mencekam
unusual: tidak lazim
upset: kesal
urban: perkotaan
urgent: mendesak
useful: berguna
useless: tidak berguna
warm: hangat
wary: waspada
wealthy: kaya
well-paid: bergaji tinggi
white: putih
whole: seluruh
wild: liar
wise: bijak
wooden: kayu
worth: layak
young: muda
abroad: luar negeri
admittedly: memang
again: lagi
ahead: ke depan
all-the-more: semakin
almost: hampir
already: sudah
always: selalu
anyway: toh
at-first: awalnya
at-least: setidaknya
at-that-time: waktu itu
away: menjauh
back: kembali
barely: nyaris tidak
beforehand: sebelumnya
bravely: dengan berani
by-mistake: tanpa sengaja
calmly: dengan tenang
carefully: hati-hati
clearly: dengan jelas
completely: sepenuhnya
confidently: dengan percaya diri
constantly: terus-menerus
correctly: dengan benar
desperately: setengah mati
differently: secara berbeda
diligently: dengan tekun
earlier: sebelumnya
early: awal
easily: dengan mudah
enormously: sangat
entirely: sepenuhnya
eventually: pada akhirnya
ever: pernah
everywhere: di mana-mana
exactly: persis
far: jauh
fiercely: mati-matian
finally: akhirnya
first-adv: terlebih dahulu
first-time: pertama kali
fluently: dengan lancar
for-free: gratis
formerly: dulu
frankly: terus terang
generally: umumnya
generously: dengan murah hati
gently: perlahan
gladly: dengan senang hati
happily: dengan senang
hard-adv: dengan giat
hardly: baru saja
hardly-ironic: bukanlah
heavily: deras
here: di sini
high-adv: tinggi
hysterically: histeris
immediately: segera
in-detail: secara terperinci
in-person: secara langsung
incidentally: omong-omong
indefinitely: tanpa batas waktu
inside-adv: di dalam
instinctively: secara naluriah
irrevocably: secara permanen
just: baru saja
last-night: tadi malam
late-adv: terlambat
later: kemudian
legally: secara sah
long-ago: sejak dulu
long-time: lama
loudly: dengan keras
necessarily: tentu
nervously: dengan gugup
never: tidak pernah
nevertheless: tetap
normally: biasanya
notoriously: terkenal
now: sekarang
of-course: tentu saja
often: sering
on-reflection: setelah dipikir-pikir
on-time: tepat waktu
once: sekali
once-formerly: pernah
one-day: suatu hari
online: secara daring
outdoors: di luar ruangan
outside-adv: di luar
overnight: dalam semalam
patiently: dengan sabar
perhaps: barangkali
precisely: tepat
probably: kemungkinan besar
proudly: dengan bangga
quickly: dengan cepat
quietly: pelan-pelan
quite-possibly: bisa jadi
rarely: jarang
rather: agak
really: sungguh
reluctantly: dengan enggan
respectively: masing-masing
right-direction: kanan
secretly: diam-diam
seldom: jarang
significantly: secara signifikan
silently: tanpa bicara
simply: hanya
slightly: sedikit
slowly: perlahan
smugly: dengan pongah
sometimes: kadang-kadang
somewhat: agak
soon: segera
still: masih
substantially: secara signifikan
suddenly: tiba-tiba
sufficiently: cukup
surreptitiously: diam-diam
terribly: amat
there: di sana
today: hari ini
together: bersama
tomorrow: besok
tonight: malam ini
twice: dua kali
unfortunately: sayangnya
unusually: kelewat
upstairs: di lantai atas
usually: biasanya
warmly: dengan hangat
well: dengan baik
wholly: sepenuhnya
wistfully: penuh damba
yesterday: kemarin
yet: sejauh ini
