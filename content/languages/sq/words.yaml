mia: Mia
ms-novak: zonja Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: zoti Silva
omar: Omari
tom: Tomi
cairo: Kajro
canada: Kanada
india: Indi
paris: Paris
tokyo: Tokio
a-few: disa
a-little: pak
about: për
about-to: gati të
across: nëpër
after: pas
against: kundër
ago: më parë
all: gjithë
along: përgjatë
also: edhe
although: megjithëse
among: ndër
and: dhe
any: ndonjë
anyone: ndokush
anything: ndonjë gjë
anything-but: aspak
around: rreth
as: si
as-if: sikur
as-long-as: mjafton që
as-soon-as: sapo
at: te
because: sepse
because-of: për shkak të
before: para
behind: prapa
between: midis
both: të dy
but: por
but-rather: por
by: nga
congratulations: urime
despite: pavarësisht
down: poshtë
during: gjatë
each-other: njëri-tjetrin
eight: tetë
either: ose
enough: mjaft
even: madje
even-if: edhe nëse
every: çdo
everyone: të gjithë
everything: gjithçka
excuse-me: më falni
far-from: jo vetëm që nuk
few: pak
five: pesë
for: për
for-duration: për
forty: dyzet
four: katër
from: nga
he: ai
her: i saj
his: i tij
how: si
how-long: sa kohë
how-many: sa
how-much: sa
however: mirëpo
i: unë
if: nëse
in: në
in-accordance-with: në përputhje me
in-case: në rast se
in-front: përpara
in-terms-of: për sa i përket
in-view-of: duke pasur parasysh
instead-of: në vend të
into: në
it: ai, ajo
its: i tij, i saj
judging-by: duke gjykuar nga
just-as: ashtu si
least: më së paku
less: më pak
let-alone: e jo më
like-similar: si
little-amount: pak
many: shumë
million: milion
more: më shumë
most: më së shumti
much: shumë
my: im
near: afër
neither: as
next-to: pranë
nine: nëntë
no: jo
no-matter: sado
no-sooner: sapo
nobody: askush
none: asnjë
nor: as
not: nuk
nothing: asgjë
oclock: ora
of: i, e
on: mbi
on-condition-that: me kusht që
one: një
one-general: njeriu
only: vetëm
or: ose
other: tjetër
otherwise: përndryshe
our: ynë
out: jashtë
outside-of: jashtë
over: mbi
owing-to: për shkak të
own: i vet
please: ju lutem
plenty: plot
provided-that: me kusht që
self: vetë
several: disa
she: ajo
since: që nga
six: gjashtë
so: prandaj
so-degree: aq
so-that: që
some: disa
someone: dikush
something: diçka
sorry: më falni
such: i tillë
ten: dhjetë
than: se
thank-you: faleminderit
that: ai, ajo
that-clause: se
their: i tyre
then: pastaj
they: ata
thirty: tridhjetë
this: ky, kjo
three: tre
through: përmes
throughout: gjatë gjithë
thus: ashtu
to: në, te
too: tepër
toward: drejt
twelve: dymbëdhjetë
twenty: njëzet
two: dy
under: nën
unless: përveç nëse
until: derisa
up: lart
very: shumë
we: ne
what: çfarë
whatever: çfarëdo
when: kur
when-link: kur
where: ku
where-from: nga
where-link: ku
where-to: për ku
whereas: kurse
wherever: kudo
whether: nëse
which: cili
whichever: cilido
while: ndërsa
who: kush
whoever: kushdo
whose: i kujt
whose-link: i të cilit
why: pse
with: me
with-all-due-respect: me gjithë respektin
with-regard-to: në lidhje me
within: brenda
without: pa
yes: po
you: ti
you-plural: ju
your: yt
abhor: nuk duroj dot
accept: pranoj
accrue: grumbullohem
act: veproj
add: shtoj
adhere: përmbahem
admire: admiroj
admit: pranoj
adore: adhuroj
affect: ndikoj
afford: përballoj
agree-consent: pranoj
alleviate: lehtësoj
allot: caktoj
analyze: analizoj
announce: njoftoj
answer: përgjigjem
apologize: kërkoj falje
appear: shfaqem
appreciate: vlerësoj
argue: grindem
arise: lind
arrest: arrestoj
arrive: mbërrij
ask: pyes
ask-for: kërkoj
ask-request: kërkoj
attack: sulmoj
attend: marr pjesë
attract: tërheq
automate: automatizoj
avoid: shmang
babysit: mbaj fëmijën
bake: pjek
bark: leh
be: jam
become: bëhem
beg: lutem
begin: nis
believe: besoj
belong: përkas
bequeath: lë trashëgim
blame: fajësoj
blow: fryj
boil: ziej
book-verb: rezervoj
borrow: marr hua
break-down: prishem
break-intransitive: thyhem
bring: sjell
brood: vras mendjen
build: ndërtoj
burn: djeg
burn-intransitive: digjem
buy: blej
call: telefonoj
call-name: quaj
calm-verb: qetësoj
can: mund
cancel: anuloj
carry: mbaj
catch: kap
catch-fire: marr flakë
catch-transport: kap
cause: shkaktoj
celebrate: festoj
change: ndryshoj
change-intransitive: ndryshoj
change-mind: ndërroj mendje
charge-battery: karikoj
cheat-swindle: mashtroj
check: kontrolloj
chew: përtyp
choose: zgjedh
chop: grij
clap: duartrokas
clean-verb: pastroj
clear-disperse: davaritem
climb: ngjitem
close: mbyll
clutch: shtrëngoj
collaborate: bashkëpunoj
collect: mbledh
collide: përplasem
come: vij
commute: bëj vajtje-ardhje
compare: krahasoj
complain: ankohem
complicate: ndërlikoj
comply: zbatoj
concede: pranoj
concentrate: përqendrohem
conclude: nxjerr përfundimin
condone: toleroj
confess: rrëfej
confide: hap zemrën
confirm: konfirmoj
confuse-mix-up: ngatërroj
consider: marr në shqyrtim
consider-regard: konsideroj
consult: këshillohem
contain: përmbaj
continue: vazhdoj
cook: gatuaj
cooperate: bashkëpunoj
cost: kushtoj
cough: kollitem
crawl: zvarritem
create: krijoj
creep: afrohem vjedhurazi
criticize: kritikoj
cross: kaloj
cry: qaj
cut: pres
damage-verb: dëmtoj
dance: kërcej
daydream: ëndërroj me sy hapur
deceive: mashtroj
decide: vendos
decline: refuzoj
decorate: zbukuroj
deliver: dorëzoj
demand: kërkoj
demolish: shemb
depend: varem
deprive: privoj
descend: zbres
describe: përshkruaj
design-verb: projektoj
destroy: shkatërroj
die: vdes
diminish: pakësohem
dine: darkoj
disappear: zhdukem
discover: zbuloj
discuss: diskutoj
disperse: shpërndahem
do: bëj
donate: dhuroj
draw: vizatoj
drink: pi
drive: ngas
drown: mbytem
dye: ngjyros
eat: ha
ebb: tërhiqem
echo-verb: jehoj
edit: redaktoj
emulate: marr shembull
end-verb: mbaroj
enter: hyj
estimate: llogarit
evoke: ngjall
exaggerate: e teproj
examine: shqyrtoj
excuse-verb: justifikoj
exist: ka
exit: dal
expect: pres
expire: skadoj
explain: shpjegoj
express: shpreh
fabricate: sajoj
fail: dështoj
fail-to: nuk arrij të
fall: bie
fall-asleep: më zë gjumi
fear-verb: druhem
feed: ushqej
feel: ndiej
feign: shtirem
fight: luftoj
finance-verb: financoj
find: gjej
finish: përfundoj
finish-rank: renditem
fish-verb: peshkoj
fit: më bie mirë
fix: rregulloj
flatter: bëj lajka
flicker: dridhem
flourish: lulëzoj
fluctuate: luhatem
fly: fluturoj
follow: ndjek
follow-advice: ndjek
follow-logically: rrjedh
forfeit: humb
forget: harroj
forgive: fal
formulate: formuloj
frown: vrenjtem
fry: skuq
fulfill: përmbush
gasp: mbetem pa frymë
gather: mblidhem
gaze: vështroj
get: marr
giggle: kukuris
give: jap
gnaw: brej
go: shkoj
go-out: dal
go-shopping: dal për pazar
grab: kap
grow: rritem
grow-up: rritem
grumble: murmuris
haggle: bëj pazar
hand-out: shpërndaj
hand-verb: dorëzoj
hang: varem
happen: ndodh
harm-verb: dëmtoj
hate: urrej
have: kam
hear: dëgjoj
help: ndihmoj
herald: paralajmëroj
hesitate: ngurroj
hinder: pengoj
hire: punësoj
hit: godas
hold: mbaj
hold-event: zhvilloj
honk: i bie borisë
huddle: strukem
hug: përqafoj
hunt: gjuaj
hurt-injure: lëndoj
identify: identifikoj
ignore: shpërfill
include: përfshij
influence-verb: ndikoj
inherit: trashëgoj
insist: këmbëngul
inspire: frymëzoj
interrupt: ndërpres
interview-verb: intervistoj
invite: ftoj
iron-verb: hekuros
itch: më kruhet
keep: mbaj
keep-store: mbaj
kiss: puth
knit: thur
know: di
know-person: njoh
lack: më mungon
lament: vajtoj
land-verb: ulem
last-verb: zgjat
laugh: qesh
lead-to: çoj
learn: mësoj
leave: largohem
leave-behind: lë
leave-in-state: lë
lend: jap hua
let: lë
lie: shtrihem
like: më pëlqen
listen: dëgjoj
live: jetoj
lock: kyç
look: shikoj
look-for: kërkoj
look-seem: dukem
lose: humb
lose-game: humb
love: dua
maintain: mirëmbaj
make: bëj
manage: ia dal
march-verb: marshoj
may: mund
may-allowed: mund
mean: do të thotë
measure: mat
mediate: ndërmjetësoj
meet: takoj
meet-satisfy: plotësoj
melt: shkrihem
mention: përmend
misplace: humb
miss: humb
miss-event: humb
misunderstand: keqkuptoj
move: lëviz
multiply: shumohem
must: duhet
must-deduction: duhet
need: më duhet
neglect: lë pas dore
nod: pohoj me kokë
notice: vë re
obey: bindem
offend: fyej
offer: ofroj
open: hap
order: porosit
outweigh: peshoj më shumë
overestimate: mbivlerësoj
oversee: mbikëqyr
own-verb: zotëroj
pack: bëj gati
paint: lyej
pass: kaloj
pass-exam: kaloj
pay: paguaj
peel: qëroj
perch: rri ulur
pin-verb: kap me gjilpërë
plan-verb: kam ndër mend
play: luaj
play-music: luaj
plummet: bie me shpejtësi
plunge: hidhem
portray: paraqes
postpone: shtyj
pounce: sulem
pound-beat: rrah fort
practice-verb: ushtrohem
praise: lavdëroj
prefer: preferoj
prepare: përgatit
press: shtyp
print: shtyp
prolong: zgjat
promise: premtoj
pronounce: shqiptoj
protect: mbroj
prove: vërtetoj
provoke: shkaktoj
publish: botoj
pull: tërheq
push: shtyj
put: vë
rain-verb: bie shi
raise: ngre
raise-question: shtroj
reach: arrij
read: lexoj
realize: kuptoj
reassure: qetësoj
rebuild: rindërtoj
rebuke: qortoj
receive: marr
recognize: njoh
recommend: rekomandoj
reduce: ul
refund-verb: rimbursoj
refuse: refuzoj
register: regjistrohem
regret: më vjen keq
reject: refuzoj
relax: çlodhem
rely: mbështetem
remain: mbetem
remember: mbaj mend
reminisce: kujtoj
remove: heq
renew: rinovoj
renovate: rinovoj
rent-verb: marr me qira
repair: riparoj
repay: shlyej
reply: përgjigjem
report-verb: raportoj
require: kërkoj
rescue: shpëtoj
resent: zemërohem
resign: jap dorëheqjen
respect-verb: respektoj
respond: përgjigjem
return: kthehem
revise: rishikoj
ring-verb: bie
rise: rritem
rub: fërkoj
ruin: prish
rumble: gjëmoj
run: vrapoj
run-away: ia mbath
rush-in: hyj me vrap
rustle: shushurij
sacrifice-verb: sakrifikoj
sail: lundroj
save: shpëtoj
save-economize: kursej
save-money: kursej
say: them
scrutinize: shqyrtoj imtësisht
search: kërkoj
search-through: kontrolloj
see: shoh
seem: dukem
sell: shes
send: dërgoj
serve: shërbej
set-clock: kurdis
share: ndaj
shave: rruhem
shimmer: vezulloj
should: duhet
shout: bërtas
show: tregoj
shrink: tkurrem
sigh: psherëtij
sign: nënshkruaj
sing: këndoj
singe: përcëlloj
sink-verb: fundosem
sit: rri ulur
sit-down: ulem
skew: shtrembëroj
sleep: fle
smell: mbaj erë
smile: buzëqesh
snore: gërhas
solve: zgjidh
sound-verb: tingëlloj
speak: flas
speculate: hamendësoj
spend: shpenzoj
spend-time: kaloj
sprout: mbij
squander: çoj dëm
stand: qëndroj
stand-up: ngrihem
stare: ngul sytë
start: filloj
stay: rri
steal: vjedh
step-verb: shkel
stipulate: përcaktoj
stir: trazoj
stop: ndaloj
stop-doing: pushoj
study: studioj
submit: dorëzoj
subsidize: subvencionoj
substantiate: vërtetoj
succeed: kam sukses
succumb: dorëzohem
suffer: vuaj
suffice: mjaftoj
suggest: sugjeroj
support: mbështet
survive: mbijetoj
suspect: dyshoj
swap: ndërroj
sweep: fshij
swim: notoj
take: marr
take-medicine: marr
take-out: nxjerr
take-part: marr pjesë
take-somewhere: çoj
take-time: zgjat
take-transport: marr
talk: bisedoj
taste-verb: provoj
teach: mësoj
teem: gëloj
tell: them
tell-instruct: them
tend: prirem
test-verb: testoj
thank: falënderoj
think: mendoj
throw: hedh
tidy-verb: rregulloj
tie: lidh
touch: prek
translate: përkthej
travel: udhëtoj
treat-medically: kuroj
trust: besoj
try: përpiqem
try-on: provoj
turn: kthehem
turn-back: kthehem mbrapsht
turn-off: fik
turn-out: del
underestimate: nënvlerësoj
understand: kuptoj
unpack: zbraz
unplug: heq nga priza
unravel: zbardh
update: përditësoj
use: përdor
value-verb: çmoj
vanish: zhdukem
vindicate: jap të drejtë
visit: vizitoj
wait: pres
wake-up: zgjohem
walk: eci
want: dua
warn: paralajmëroj
wash: laj
waste: çoj dëm
watch: shikoj
weaken: dobësoj
wear: vesh
whisper: pëshpërit
win: fitoj
wish: do të doja
withdraw: tërhiqem
wonder: pyes veten
work: punoj
work-function: punoj
worry: shqetësohem
worry-someone: shqetësoj
write: shkruaj
yawn: gogësij
ability: aftësi
accident: aksident
accountant: llogaritar
accuracy: saktësi
address: adresë
admirer: adhurues
advantage: përparësi
advertising: reklamë
advice: këshillë
afternoon: pasdite
agility: shkathtësi
agreement: marrëveshje
airline: kompani ajrore
airport: aeroport
alarm-clock: orë me zile
amateur: amator
amazement: habi
amount: sasi
animal: kafshë
ankle: kyç i këmbës
annex: aneks
anniversary: përvjetor
anonymity: anonimat
answer-noun: përgjigje
anthology: antologji
anthropology: antropologji
apartment: apartament
apology: ndjesë
applause: duartrokitje
apple: mollë
appliance: pajisje
applicant: aplikant
application: aplikim
appointment: takim
apprentice: praktikant
apprenticeship: praktikë
april: prill
aptitude: prirje
architect: arkitekt
architecture: arkitekturë
area: zonë
argument-quarrel: grindje
armchair: kolltuk
army: ushtri
article: artikull
artifact: artefakt
artist: artist
assistant: asistent
attention: vëmendje
audience: publik
authenticity: origjinalitet
author: autor
back-body: shpinë
backpack: çantë shpine
backup: kopje rezervë
bag: çantë
baker: furrtar
bakery: furrë buke
balcony: ballkon
bank: bankë
banker: bankier
basement: bodrum
basket: shportë
bathroom: banjë
beach: plazh
beard: mjekër
bed: krevat
bedroom: dhomë gjumi
bee: bletë
beginner: fillestar
beginning: fillim
behavior: sjellje
bell: kambanë
belongings: sende
bench: stol
beneficiary: përfitues
bestseller: bestseller
bicycle: biçikletë
bill: faturë
biodiversity: biodiversitet
biology: biologji
birthday: ditëlindje
blanket: batanije
blister: flluskë
boat: varkë
body: trup
bone: kockë
book: libër
booking: rezervim
border: kufi
boss: shef
bottle: shishe
bottom: fund
bouquet: buqetë
bowl: tas
box: kuti
bracelet: byzylyk
branch: degë
bread: bukë
breakfast: mëngjes
brevity: shkurtësi
bribe: ryshfet
bridge: urë
brochure: broshurë
budget: buxhet
building: ndërtesë
burglar: hajdut
bus: autobus
butter: gjalpë
button: buton
buyer: blerës
cabbage: lakër
cable: kabllo
cafe: kafene
cake: tortë
calamity: gjëmë
calculation: llogaritje
campaign: fushatë
candidate: kandidat
candle: qiri
canoe: kanoe
car: makinë
carpenter: marangoz
carrot: karotë
case: rast
castle: kështjellë
cat: mace
cave: shpellë
ceiling: tavan
celebrity: njeri i famshëm
cellar: bodrum
cello: violonçel
century: shekull
chair: karrige
change-noun: ndryshim
chapter: kapitull
character-story: personazh
cheese: djathë
cherry: qershi
chess: shah
child: fëmijë
chimney: oxhak
chocolate: çokollatë
circle: rreth
claim-noun: pretendim
classroom: klasë
client: klient
climate: klimë
clinic: klinikë
clock: orë
closet: dollap
closing-time: ora e mbylljes
coal: qymyr
coast: bregdet
coat: pallto
coffee: kafe
cold-noun: të ftohtë
collaboration: bashkëpunim
collapse-noun: falimentim
colleague: koleg
collection: koleksion
color: ngjyrë
commodity: mall
communication: komunikim
community: komunitet
companionship: shoqëri
company: kompani
compensation: dëmshpërblim
competition: konkurs
complaint: ankesë
concern: shqetësim
concert: koncert
conductor: dirigjent
conference: konferencë
conference-room: sallë mbledhjesh
confidence: vetëbesim
conjecture: hamendje
consternation: tronditje
constraint: kufizim
consultation: konsultim
contest: konkurs
contract: kontratë
contractor: sipërmarrës
cook-noun: kuzhinier
cookie: biskotë
cooking: gatim
copy: kopje
copy-imitation: kopje
corner: qoshe
corporation: korporatë
correlation: korrelacion
cost-noun: kosto
cottage: shtëpizë
counsel: këshillë
country: vend
countryside: fshat
course-direction: rrjedhë
criterion: kriter
critic: kritik
criticism: kritikë
crowd: turmë
crumb: thërrime
cup: filxhan
curator: kurator
current-water: rrymë
curtain: perde
customer: klient
cyclist: çiklist
damage: dëmtim
data: të dhëna
date: datë
daughter: vajzë
dawn: agim
day: ditë
daytime: ditë
debt: borxh
decade: dekadë
deceit: mashtrim
decision: vendim
degree: shkallë
delay: vonesë
delivery: dërgesë
demolition: shembje
dentist: dentist
deposit: kapar
derision: përqeshje
desert: shkretëtirë
design: dizajn
desire: dëshirë
desk: tryezë
dessert: ëmbëlsirë
diagram: skemë
difference: dallim
dinner: darkë
diploma: diplomë
director: drejtor
discount: zbritje
discovery: zbulim
dishes: enë
dismay: dëshpërim
dispute: mosmarrëveshje
doctor: mjek
document: dokument
dog: qen
doll: kukull
door: derë
doubt-noun: dyshim
draft: draft
drawback: mangësi
drawing: vizatim
dress: fustan
driver: shofer
drought: thatësirë
drudgery: angari
duty: detyrë
eagle: shqiponjë
ear: vesh
economy: ekonomi
editor: redaktor
egg: vezë
electricity: energji elektrike
elephant: elefant
elevator: ashensor
embassy: ambasadë
employee: punonjës
employer: punëdhënës
end: fund
ending: fund
energy: energji
engine: motor
engineer: inxhinier
english: anglisht
entrance: hyrje
envelope: zarf
environment: mjedis
equipment: pajisje
evening: mbrëmje
evidence: prova
exam: provim
exhibition: ekspozitë
experience: përvojë
experiment: eksperiment
expert: ekspert
explanation: shpjegim
explosion: shpërthim
extent: masë
extinction: zhdukje
eye: sy
fabric: pëlhurë
face: fytyrë
fact: fakt
factory: fabrikë
fame: famë
family: familje
farm: fermë
father: baba
fatigue: lodhje
fear: frikë
fence: gardh
ferry: traget
festival: festival
fever: temperaturë
field: arë
figure-number: shifër
figure-person: figurë
final-match: finale
finger: gisht
fire-blaze: zjarr
firefighter: zjarrfikës
fireplace: oxhak
fish: peshk
flattery: lajka
flavor: shije
flaw: e metë
flight: fluturim
flood: përmbytje
flower: lule
flute: flaut
fog: mjegull
food: ushqim
food-additive: aditiv ushqimor
foot: këmbë
forecast: parashikim i motit
fossil: fosil
fountain: shatërvan
friday: e premte
fridge: frigorifer
friend: mik
friendship: miqësi
fruit: frut
frustration: mërzi
frying-pan: tigan
furniture: mobilie
future: e ardhme
gale: furtunë
gallery: galeri
garage: garazh
garden: kopsht
gardener: kopshtar
garlic: hudhër
gate: portë
gem: xhevahir
genius: gjeni
gift: dhuratë
glasses: syze
glove: dorezë
goalkeeper: portier
goods: mallra
goose: patë
gourmet: gustator
graduation: diplomim
grass: bar
grievance: pakënaqësi
guest: mysafir
guidebook: guidë
guitar: kitarë
gym: palestër
habit: zakon
hand: dorë
happiness: lumturi
harbor: port
hat: kapelë
head: kokë
headline: titull
heart: zemër
heating: ngrohje
hedge: gardh i gjallë
helicopter: helikopter
helmet: kaskë
help-noun: ndihmë
hero: hero
hero-brave: hero
heroine: heroinë
highway: autostradë
hill: kodër
holiday: ditë pushimi
home: shtëpi
honey: mjaltë
hospital: spital
hostel: bujtinë
hotel: hotel
hour: orë
house: shtëpi
hunger: uri
husband: burrë
hypothesis: hipotezë
ice: akull
ice-cream: akullore
idea: ide
idiosyncrasy: huq
illness: sëmundje
income: të ardhura
infection: infeksion
ingredient: përbërës
inheritance: trashëgimi
injustice: padrejtësi
insect: insekt
inside: brendësi
inspection: kontroll
instrument: instrument
insurance: sigurim
intention: synim
interest-money: kamatë
intermediary: ndërmjetës
intuition: intuitë
investigation: hetim
investor: investitor
invoice: faturë
iron: hekur
island: ishull
itinerary: itinerar
jacket: xhaketë
jam: reçel
jargon: zhargon
jazz: xhaz
job: punë
job-interview: intervistë
journalism: gazetari
journalist: gazetar
journey: udhëtim
joy: gëzim
judge-contest: anëtar jurie
judgment: gjykim
juice: lëng frutash
key: çelës
kind: lloj
kitchen: kuzhinë
kitten: kotele
knack: dhunti
knife: thikë
laboratory: laborator
lack-noun: mungesë
ladder: shkallë
lake: liqen
landlady: pronare
landlord: pronar
language: gjuhë
lap: prehër
laptop: laptop
lawyer: avokat
leak-noun: rrjedhje
lease: kontratë qiraje
lecture: ligjëratë
lesson: mësim
letter: letër
lettuce: marule
library: bibliotekë
life: jetë
light: dritë
light-lamp: dritë
lighting: ndriçim
likelihood: gjasë
list: listë
loan: kredi
logo: logo
loss: humbje
luck: fat
luggage: bagazh
malfunction: defekt
malice: ligësi
man: burrë
manager: menaxher
manufacturer: prodhues
manuscript: dorëshkrim
map: hartë
marathon: maratonë
mark: shenjë
market: treg
marriage: martesë
masterpiece: kryevepër
material: material
matter: çështje
meadow: livadh
meal: vakt
meaning: kuptim
meat: mish
mechanic: mekanik
mechanism: mekanizëm
medal: medalje
medication: ilaç
medicine: ilaç
meeting: mbledhje
melody: melodi
memory: kujtesë
memory-recollection: kujtim
menu: meny
merger: bashkim
merit: vlerë
message: mesazh
method: metodë
methodology: metodologji
microscope: mikroskop
middle: mes
midnight: mesnatë
milk: qumësht
mill: mulli
millionaire: milioner
mind: mendje
minute: minutë
mirror: pasqyrë
mistake: gabim
misunderstanding: keqkuptim
mixture: përzierje
model-original: model
moment: çast
monday: e hënë
money: para
month: muaj
moonlight: dritë hëne
morning: mëngjes
mother: nënë
motorcycle: motoçikletë
mountain: mal
mountaineer: alpinist
mouse: mi
mouth: gojë
movie: film
museum: muze
mushroom: kërpudhë
music: muzikë
musical-instrument: vegël muzikore
mystery: mister
name: emër
nap: sy gjumë
necessity: domosdoshmëri
necklace: gjerdan
neighbor: fqinj
neighborhood: lagje
news: lajm
newspaper: gazetë
night: natë
noise: zhurmë
noon: mesditë
north: veri
nose: hundë
nostalgia: mall
note: pusullë
novel: roman
number: numër
nurse: infermier
object: send
obligation: detyrim
ocean: oqean
offer-noun: ofertë
office: zyrë
old-age: pleqëri
older-brother: vëlla i madh
olive: ulli
onion: qepë
opinion: mendim
optimist: optimist
option: variant
orchard: pemishte
orchestra: orkestër
origin: origjinë
outcome: përfundim
outset: fillim
outside: pjesë e jashtme
owl: buf
package: pako
page: faqe
pain: dhimbje
painting: pikturë
pan: tigan
pancake: petull
panorama: panoramë
parasite: parazit
parent: prind
park: park
parrot: papagall
part: pjesë
participant: pjesëmarrës
party: festë
party-contract: palë
passenger: pasagjer
passport: pasaportë
past-noun: e shkuar
pasta: makarona
path: shteg
patience: durim
patient: pacient
payment: pagesë
peach: pjeshkë
peanut: kikirik
pear: dardhë
peasant: fshatar
pedestrian: këmbësor
pencil: laps
peninsula: gadishull
pension: pension
people: njerëz
person: njeri
pessimist: pesimist
pharmacy: farmaci
philanthropist: bamirës
phone: telefon
photo: fotografi
piano: piano
picnic: piknik
pie: byrek
piece: copë
pigeon: pëllumb
pill: tabletë
pine-tree: pishë
pineapple: ananas
pizza: picë
place: vend
plan: plan
plane: avion
planet: planet
plant: bimë
plastic: plastikë
plate: pjatë
platform: peron
plumber: hidraulik
plumbing: tubacione
population: popullsi
porch: verandë
portrait: portret
possibility: mundësi
postcard: kartolinë
posterity: pasardhës
pot: tenxhere
potato: patate
precision: saktësi
preconception: paragjykim
predecessor: paraardhës
presentation: prezantim
price: çmim
printer: printer
prize: çmim
problem: problem
procedure: procedurë
profession: profesion
professional-noun: profesionist
professor: profesor
profit: fitim
profitability: përfitueshmëri
progress: përparim
project: projekt
proof: provë
proposal: propozim
proposition: propozim
publisher: botues
pumpkin: kungull
puppy: këlysh
purpose: qëllim
qualm: mëdyshje
queen: mbretëreshë
question: pyetje
radiator: radiator
rain: shi
rainbow: ylber
raincoat: mushama
reader: lexues
reason: arsye
reassurance: siguri
receipt: kupon
recipe: recetë
recluse: vetmitar
reconciliation: pajtim
refrigerator: frigorifer
refund: rimbursim
region: rajon
remark: vërejtje
remorse: pendesë
removal: heqje
rent-noun: qira
repair-noun: riparim
report: raport
reproach: qortim
requirement: kërkesë
research: kërkim
researcher: studiues
resemblance: ngjashmëri
reservation: rezervim
resident: banor
resilience: qëndresë
resource: burim
restaurant: restorant
restoration: restaurim
restroom: tualet
result: rezultat
rice: oriz
rift: përçarje
right-entitlement: e drejtë
ring: unazë
risk: rrezik
river: lumë
road: rrugë
rock: gur
room: dhomë
roommate: shok dhome
route: rrugë
routine: rutinë
rug: qilim
rule: rregull
rumor: thashethem
runner: vrapues
sacrifice: sakrificë
safety: siguri
sailor: marinar
salad: sallatë
salary: rrogë
sale: shitje
salt: kripë
sample: mostër
sandal: sandale
sandwich: sanduiç
sarcasm: sarkazëm
saturday: e shtunë
sauce: salcë
savings: kursime
scarf: shall
schedule: orar
scholarship: bursë
school: shkollë
science: shkencë
scientist: shkencëtar
scooter: skuter
screenplay: skenar
seat: vend
second-time: sekondë
seed: farë
seedling: fidan
seller: shitës
seminar: seminar
sequel: vazhdim
service-transport: linjë
setback: pengesë
shame: turp
share-stock: aksion
shelf: raft
shift: turn
ship: anije
shirt: këmishë
shoe: këpucë
shoelace: lidhëse
shower: dush
side: anë
side-effect: efekt anësor
silence: heshtje
silhouette: siluetë
simplicity: thjeshtësi
situation: situatë
sketch: skicë
sketchbook: bllok skicash
sleep-noun: gjumë
slice: fetë
smell-noun: aromë
smile-noun: buzëqeshje
snail: kërmill
snowstorm: stuhi bore
soap: sapun
soccer: futboll
sofa: divan
soil: tokë
solitude: vetmi
solution: zgjidhje
son: djalë
song: këngë
sorrow: hidhërim
soul: shpirt
soup: supë
south: jug
souvenir: suvenir
species: specie
specimen: mostër
speech: fjalim
spelling: drejtshkrim
spice: erëz
spider: merimangë
spontaneity: spontanitet
spoon: lugë
spoonful: lugë
spring: pranverë
stain: njollë
staircase: shkallë
stairs: shkallë
stamina: qëndrueshmëri
star: yll
state: gjendje
station: stacion
steel: çelik
stew: gjellë
stomachache: dhimbje barku
store: dyqan
storm: stuhi
story: tregim
stove: sobë
stranger: i huaj
street: rrugë
strength: forcë
stress: stres
strong-point: pikë e fortë
student: student
studio: studio
study-noun: studim
subordinate: vartës
subsidy: subvencion
subtitle: titër
suburb: periferi
success: sukses
sugar: sheqer
suit: kostum
suitcase: valixhe
summer: verë
summit: majë
sunday: e diel
sunrise: lindje e diellit
sunset: perëndim i diellit
supplier: furnitor
suspension: pezullim
sweater: triko
synopsis: përmbledhje
table: tavolinë
tactic: taktikë
talent: talent
task: detyrë
taxi: taksi
tea: çaj
teacher: mësues
tear: lot
technical-drawing: vizatim teknik
telescope: teleskop
temptation: tundim
tenacity: këmbëngulje
tenant: qiramarrës
tennis: tenis
terms: kushte
terrace: tarracë
terrain: terren
theater: teatër
theory: teori
thermometer: termometër
thesis: tezë
thief: hajdut
thing: gjë
thirst: etje
ticket: biletë
tide: baticë
time: kohë
time-occasion: herë
times-period: kohë
timidity: ndrojtje
tomato: domate
tone: ton
top: majë
tourist: turist
towel: peshqir
town: qytet
traffic: trafik
traffic-light: semafor
train: tren
tram: tramvaj
traveler: udhëtar
tree: pemë
trifle: vogëlsi
trip: udhëtim
truck: kamion
trust-noun: besim
truth: e vërtetë
tuesday: e martë
tulip: tulipan
tunnel: tunel
umbrella: çadër
university: universitet
use-benefit: dobi
vaccine: vaksinë
valley: luginë
value: vlerë
van: furgon
vase: vazo
vegetable: perime
vegetation: bimësi
ventilation: ajrim
verge: prag
vicinity: afërsi
village: fshat
villager: fshatar
vinegar: uthull
violet: manushaqe
violin: violinë
virtuoso: virtuoz
visa: vizë
visit-noun: vizitë
visitor: vizitor
voice: zë
volcano: vullkan
volunteer: vullnetar
wage: pagë
wait-noun: pritje
waiter: kamerier
walk-noun: shëtitje
wallet: portofol
warning: paralajmërim
washing-machine: lavatriçe
watch-noun: orë
water: ujë
waterfall: ujëvarë
waterfront: breg
wave: valë
way: mënyrë
way-route: rrugë
website: faqe interneti
wedding: dasmë
wedding-dress: fustan nusërie
weed: bar i keq
week: javë
whale: balenë
wheat: grurë
wife: grua
wildflower: lule e egër
wind: erë
window: dritare
winner: fitues
winter: dimër
woman: grua
wood: dru
word: fjalë
work-noun: punë
worker: punëtor
workshop: punishte
world: botë
wound: plagë
wrist: kyç i dorës
writer: shkrimtar
yacht: jaht
year: vit
yoga: joga
younger-sister: motër e vogël
youth: rini
zoology: zoologji
able: në gjendje
absurd: absurd
accustomed: i mësuar
additional: shtesë
affordable: i përballueshëm
afraid: i frikësuar
aghast: i tmerruar
allergic: alergjik
alone: vetëm
ancient: i lashtë
annual: vjetor
antique: antik
apprehensive: i merakosur
arduous: i mundimshëm
asleep: në gjumë
astonished: i mahnitur
austere: i zymtë
averse: kundër
bad: i keq
beautiful: i bukur
big: i madh
black: i zi
blue: blu
brave: i guximshëm
bright: i ndriçuar
brown: kafe
bureaucratic: burokratik
busy: i zënë
callous: i pashpirt
candid: i sinqertë
certain: i sigurt
cheap: i lirë
chilly: i ftohtë
clean: i pastër
clear: i qartë
close-adj: i ngushtë
closed: i mbyllur
coastal: bregdetar
cognitive: njohës
cold: i ftohtë
comfortable: i rehatshëm
conciliatory: pajtues
conscientious: i ndërgjegjshëm
contemporary: bashkëkohor
contractual: kontraktor
convenient: i përshtatshëm
convinced: i bindur
correct: i saktë
counterproductive: kundërproduktiv
cozy: i rehatshëm
credible: i besueshëm
crowded: plot
curious: kureshtar
cynical: cinik
daily: i përditshëm
dangerous: i rrezikshëm
daunting: i frikshëm
dear: i dashur
delicious: i shijshëm
delighted: i kënaqur
demanding: kërkues
dense: i dendur
derelict: i rrënuar
detailed: i hollësishëm
detrimental: i dëmshëm
different: i ndryshëm
difficult: i vështirë
disparaging: përçmues
distant: i largët
dry: i thatë
durable: i qëndrueshëm
easy: i lehtë
eccentric: ekscentrik
elaborate: i përpunuar
elated: i ngazëllyer
elderly: i moshuar
elegant: elegant
embarrassed: në siklet
eminent: i shquar
empty: bosh
energetic: energjik
enormous: gjigant
entitled: me të drejtë
ephemeral: kalimtar
ethical: etik
exhausted: i rraskapitur
exhausting: i lodhshëm
expensive: i shtrenjtë
experienced: me përvojë
extra: shtesë
fake: fals
familiar: i njohur
famous: i famshëm
fascinating: magjepsës
faulty: me defekt
favorite: i preferuar
ferocious: i egërsuar
financial: financiar
fine-acceptable: në rregull
first: i parë
fixed: fiks
flexible: fleksibël
forgetful: harraq
forlorn: i mjerë
formal: zyrtar
former-first: i pari
formidable: mbresëlënës
free-of-charge: falas
fresh: i freskët
fried: i skuqur
full: plot
furious: i tërbuar
future-adj: i ardhshëm
generous: bujar
gentle: i butë
genuine: i vërtetë
glad: i gëzuar
gloomy: i zymtë
good: i mirë
great-degree: i madh
green: i gjelbër
haphazard: i çrregullt
happy: i lumtur
harmless: i padëmshëm
haughty: mendjemadh
heavy: i rëndë
heavy-intense: i rrëmbyeshëm
helpful: i dobishëm
heroic: heroik
high: i lartë
horrible: i tmerrshëm
hostile: armiqësor
hot: i nxehtë
huge: i stërmadh
human: njerëzor
hungry: i uritur
icy: i akullt
immense: i pamasë
impeccable: i përsosur
imperceptible: i padukshëm
impossible: i pamundur
independent: i pavarur
indignant: i indinjuar
inexcusable: i pafalshëm
infallible: i pagabueshëm
ingenious: gjenial
inscrutable: enigmatik
insensitive: pa takt
insightful: i mprehtë
ironic: ironik
isolated: i izoluar
knowledgeable: i ditur
large: i madh
last: i fundit
last-previous: i kaluar
lasting: jetëgjatë
late: me vonesë
latter: i dyti
lazy: dembel
likely: i mundshëm
limitless: i pakufishëm
local: vendës
lonely: i vetmuar
long: i gjatë
lost: i humbur
loud: i zhurmshëm
low: i ulët
ludicrous: qesharak
lyrical: lirik
magnanimous: zemërgjerë
magnificent: i mrekullueshëm
main: kryesor
married: i martuar
meager: i pakët
medieval: mesjetar
melancholy: melankolik
meteorological: meteorologjik
methodical: metodik
meticulous: i përpiktë
mild: i lehtë
mistaken: i gabuar
modern: modern
modest-small: modest
monotonous: monoton
monthly: mujor
naive: naiv
narrow: i ngushtë
near-adj: i afërt
necessary: i nevojshëm
negligible: i papërfillshëm
new: i ri
next: i ardhshëm
nice: i këndshëm
noisy: i zhurmshëm
numb: i mpirë
obliged: i detyruar
offended: i fyer
old: i vjetër
only-adj: i vetëm
optimistic: optimist
opulent: i begatë
orange-color: portokalli
ornate: i zbukuruar
outmoded: i vjetruar
painstaking: i mundimshëm
paramount: parësor
perceptive: i mprehtë
perfect: i përsosur
phenomenal: i jashtëzakonshëm
plain: i thjeshtë
plausible: i besueshëm
pleasant: i këndshëm
poisonous: helmues
popular: i pëlqyer
possible: i mundshëm
precious: i çmuar
prestigious: prestigjioz
profound: i thellë
prohibitive: i papërballueshëm
prone: i prirur
proud: krenar
public: publik
punctual: i përpiktë
quiet: i qetë
rare: i rrallë
raw: i gjallë
ready: gati
realistic: realist
reasonable: i arsyeshëm
red: i kuq
refreshing: freskues
regular: i rregullt
reliable: i besueshëm
relieved: i lehtësuar
remarkable: mbresëlënës
resounding: i stuhishëm
retired: në pension
rickety: i shkallmuar
right-person: me të drejtë
rural: rural
safe: i sigurt
salty: i kripur
same: i njëjtë
sarcastic: sarkastik
satisfied: i kënaqur
scared: i trembur
second: i dytë
sedentary: sedentar
sensible: i arsyeshëm
sentimental: sentimental
serious: serioz
sharp: i mprehtë
short: i shkurtër
sick: i sëmurë
small: i vogël
smooth: i njëtrajtshëm
soft: i butë
solar: diellor
sole: i vetëm
solitary: i vetmuar
spacious: i gjerë
spare: rezervë
special: i veçantë
spicy: djegës
spontaneous: spontan
steep: i pjerrët
still-motionless: pa lëvizur
strange: i çuditshëm
stray: endacak
stressful: stresues
strict: i rreptë
stringent: i rreptë
structural: strukturor
stuffy: mbytës
suburban: periferik
superficial: sipërfaqësor
superfluous: i tepërt
surprised: i habitur
tacit: i heshtur
tactful: me takt
talented: i talentuar
tall: i gjatë
technical: teknik
tedious: i mërzitshëm
third: i tretë
thoughtful: i vëmendshëm
timid: i ndrojtur
tiny: i vockël
tired: i lodhur
touched: i prekur
tranquil: i qetë
treacherous: i pabesë
true: i vërtetë
unable: i paaftë
unaware: në padijeni
uncanny: i pabesueshëm
unemployed: i papunë
unequivocal: i padyshimtë
unexpected: i papritur
unlikely: pak i mundshëm
unnerving: shqetësues
unusual: i pazakontë
upset: i mërzitur
urban: urban
urgent: urgjent
useful: i dobishëm
useless: i kotë
warm: i ngrohtë
wary: mosbesues
wealthy: i pasur
well-paid: i mirëpaguar
white: i bardhë
whole: gjithë
wild: i egër
wise: i mençur
wooden: prej druri
worth: ia vlen
young: i ri
abroad: jashtë shtetit
admittedly: vërtet
again: përsëri
ahead: përpara
all-the-more: edhe më
almost: pothuajse
already: tashmë
always: gjithmonë
anyway: gjithsesi
at-first: në fillim
at-least: të paktën
at-that-time: atëherë
away: tutje
back: mbrapsht
barely: mezi
beforehand: paraprakisht
bravely: trimërisht
by-mistake: gabimisht
calmly: qetë
carefully: me kujdes
clearly: qartë
completely: krejtësisht
confidently: me vetëbesim
constantly: vazhdimisht
correctly: saktë
desperately: me çdo kusht
differently: ndryshe
diligently: me zell
earlier: më parë
early: herët
easily: lehtë
enormously: pa masë
entirely: plotësisht
eventually: në fund
ever: ndonjëherë
everywhere: kudo
exactly: tamam
far: larg
fiercely: ashpër
finally: më në fund
first-adv: së pari
first-time: për herë të parë
fluently: rrjedhshëm
for-free: falas
formerly: dikur
frankly: sinqerisht
generally: përgjithësisht
generously: bujarisht
gently: lehtë
gladly: me kënaqësi
happily: me gëzim
hard-adv: fort
hardly: mezi
hardly-ironic: vështirë se
heavily: me rrëmbim
here: këtu
high-adv: lart
hysterically: si i tërbuar
immediately: menjëherë
in-detail: me hollësi
in-person: personalisht
incidentally: meqë ra fjala
indefinitely: për një kohë të pacaktuar
inside-adv: brenda
instinctively: instinktivisht
irrevocably: përfundimisht
just: sapo
last-night: mbrëmë
late-adv: vonë
later: më vonë
legally: ligjërisht
long-ago: prej kohësh
long-time: gjatë
loudly: me zë të lartë
necessarily: domosdo
nervously: me ankth
never: kurrë
nevertheless: megjithatë
normally: zakonisht
notoriously: siç dihet
now: tani
of-course: sigurisht
often: shpesh
on-reflection: po ta mendosh mirë
on-time: në kohë
once: një herë
once-formerly: dikur
one-day: një ditë
online: online
outdoors: jashtë
outside-adv: jashtë
overnight: brenda natës
patiently: me durim
perhaps: ndoshta
precisely: pikërisht
probably: me gjasë
proudly: me krenari
quickly: shpejt
quietly: pa zhurmë
quite-possibly: fare mirë
rarely: rrallë
rather: mjaft
really: vërtet
reluctantly: pa dëshirë
respectively: përkatësisht
right-direction: djathtas
secretly: fshehurazi
seldom: rrallë
significantly: ndjeshëm
silently: në heshtje
simply: thjesht
slightly: paksa
slowly: ngadalë
smugly: me vetëkënaqësi
sometimes: nganjëherë
somewhat: disi
soon: shpejt
still: ende
substantially: ndjeshëm
suddenly: papritur
sufficiently: mjaftueshëm
surreptitiously: tinëz
terribly: tmerrësisht
there: atje
today: sot
together: bashkë
tomorrow: nesër
tonight: sonte
twice: dy herë
unfortunately: për fat të keq
unusually: jashtëzakonisht
upstairs: lart
usually: zakonisht
warmly: përzemërsisht
well: mirë
wholly: krejt
wistfully: me mall
yesterday: dje
yet: ende
