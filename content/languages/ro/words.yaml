mia: Mia
ms-novak: doamna Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: domnul Silva
omar: Omar
tom: Tom
cairo: Cairo
canada: Canada
india: India
paris: Paris
tokyo: Tokyo
a-few: câțiva
a-little: puțin
about: despre
about-to: pe cale să
across: peste
after: după
against: împotriva
ago: în urmă cu
all: tot
along: de-a lungul
also: de asemenea
although: deși
among: printre
and: și
any: vreun
anyone: oricine
anything: orice
anything-but: deloc
around: în jurul
as: ca
as-if: ca și cum
as-long-as: atâta timp cât
as-soon-as: imediat ce
at: la
because: pentru că
because-of: din cauza
before: înainte
behind: în spatele
between: între
both: amândoi
but: dar
but-rather: ci
by: de către
congratulations: felicitări
despite: în ciuda
down: jos
during: în timpul
each-other: unul pe altul
eight: opt
either: fie
enough: destul
even: chiar și
even-if: chiar dacă
every: fiecare
everyone: toată lumea
everything: totul
excuse-me: scuzați-mă
far-from: departe de
few: puțini
five: cinci
for: pentru
for-duration: timp de
forty: patruzeci
four: patru
from: de la
he: el
her: al ei
his: al lui
how: cum
how-long: cât timp
how-many: câți
how-much: cât
however: însă
i: eu
if: dacă
in: în
in-accordance-with: în conformitate cu
in-case: în caz că
in-front: în față
in-terms-of: în privința
in-view-of: având în vedere
instead-of: în loc de
into: în
it: acesta
its: al său
judging-by: judecând după
just-as: așa cum
least: cel mai puțin
less: mai puțin
let-alone: darămite
like-similar: ca
little-amount: puțin
many: mulți
million: milion
more: mai mult
most: cel mai mult
much: mult
my: meu
near: aproape de
neither: nici
next-to: lângă
nine: nouă
no: nu
no-matter: indiferent
no-sooner: de-abia
nobody: nimeni
none: niciun
nor: nici
not: nu
nothing: nimic
oclock: ora
of: de
on: pe
on-condition-that: cu condiția
one: unu
one-general: omul
only: doar
or: sau
other: alt
otherwise: altfel
our: nostru
out: afară
outside-of: în afara
over: peste
owing-to: din cauza
own: propriu
please: vă rog
plenty: din belșug
provided-that: cu condiția
self: însuși
several: mai mulți
she: ea
since: de când
six: șase
so: așa că
so-degree: atât de
so-that: ca să
some: niște
someone: cineva
something: ceva
sorry: scuze
such: asemenea
ten: zece
than: decât
thank-you: mulțumesc
that: acela
that-clause: că
their: lor
then: apoi
they: ei
thirty: treizeci
this: acesta
three: trei
through: prin
throughout: pe tot parcursul
thus: astfel
to: la
too: prea
toward: spre
twelve: doisprezece
twenty: douăzeci
two: doi
under: sub
unless: dacă nu
until: până
up: sus
very: foarte
we: noi
what: ce
whatever: orice
when: când
when-link: când
where: unde
where-from: de unde
where-link: unde
where-to: încotro
whereas: pe când
wherever: oriunde
whether: dacă
which: care
whichever: oricare
while: în timp ce
who: cine
whoever: oricine
whose: al cui
whose-link: al cărui
why: de ce
with: cu
with-all-due-respect: cu tot respectul
with-regard-to: cu privire la
within: în termen de
without: fără
yes: da
you: tu
you-plural: voi
your: tău
abhor: a detesta
accept: a accepta
accrue: a se acumula
act: a acționa
add: a adăuga
adhere: a respecta
admire: a admira
admit: a recunoaște
adore: a adora
affect: a afecta
afford: a-și permite
agree-consent: a fi de acord
alleviate: a atenua
allot: a aloca
analyze: a analiza
announce: a anunța
answer: a răspunde
apologize: a-și cere scuze
appear: a apărea
appreciate: a aprecia
argue: a se certa
arise: a se ivi
arrest: a aresta
arrive: a ajunge
ask: a întreba
ask-for: a cere
ask-request: a ruga
attack: a ataca
attend: a participa
attract: a atrage
automate: a automatiza
avoid: a evita
babysit: a sta cu copilul
bake: a coace
bark: a lătra
be: a fi
become: a deveni
beg: a implora
begin: a începe
believe: a crede
belong: a aparține
bequeath: a lăsa moștenire
blame: a învinovăți
blow: a sufla
boil: a fierbe
book-verb: a rezerva
borrow: a lua cu împrumut
break-down: a se strica
break-intransitive: a se rupe
bring: a aduce
brood: a se frământa
build: a construi
burn: a arde
burn-intransitive: a se arde
buy: a cumpăra
call: a suna
call-name: a numi
calm-verb: a calma
can: a putea
cancel: a anula
carry: a căra
catch: a prinde
catch-fire: a lua foc
catch-transport: a prinde
cause: a provoca
celebrate: a sărbători
change: a schimba
change-intransitive: a se schimba
change-mind: a se răzgândi
charge-battery: a încărca
cheat-swindle: a înșela
check: a verifica
chew: a mesteca
choose: a alege
chop: a toca
clap: a aplauda
clean-verb: a curăța
clear-disperse: a se risipi
climb: a urca
close: a închide
clutch: a strânge
collaborate: a colabora
collect: a colecționa
collide: a se ciocni
come: a veni
commute: a face naveta
compare: a compara
complain: a se plânge
complicate: a complica
comply: a se conforma
concede: a admite
concentrate: a se concentra
conclude: a conchide
condone: a tolera
confess: a mărturisi
confide: a se destăinui
confirm: a confirma
confuse-mix-up: a confunda
consider: a lua în considerare
consider-regard: a considera
consult: a consulta
contain: a conține
continue: a continua
cook: a găti
cooperate: a coopera
cost: a costa
cough: a tuși
crawl: a se târî
create: a crea
creep: a se furișa
criticize: a critica
cross: a traversa
cry: a plânge
cut: a tăia
damage-verb: a deteriora
dance: a dansa
daydream: a visa cu ochii deschiși
deceive: a înșela
decide: a hotărî
decline: a refuza
decorate: a decora
deliver: a livra
demand: a cere
demolish: a demola
depend: a depinde
deprive: a priva
descend: a coborî
describe: a descrie
design-verb: a proiecta
destroy: a distruge
die: a muri
diminish: a scădea
dine: a cina
disappear: a dispărea
discover: a descoperi
discuss: a discuta
disperse: a se împrăștia
do: a face
donate: a dona
draw: a desena
drink: a bea
drive: a conduce
drown: a se îneca
dye: a vopsi
eat: a mânca
ebb: a se retrage
echo-verb: a răsuna
edit: a edita
emulate: a urma exemplul
end-verb: a se termina
enter: a intra
estimate: a estima
evoke: a evoca
exaggerate: a exagera
examine: a examina
excuse-verb: a scuza
exist: a exista
exit: a ieși
expect: a se aștepta
expire: a expira
explain: a explica
express: a exprima
fabricate: a născoci
fail: a eșua
fail-to: a omite
fall: a cădea
fall-asleep: a adormi
fear-verb: a se teme
feed: a hrăni
feel: a simți
feign: a simula
fight: a lupta
finance-verb: a finanța
find: a găsi
finish: a termina
finish-rank: a se clasa
fish-verb: a pescui
fit: a se potrivi
fix: a repara
flatter: a flata
flicker: a pâlpâi
flourish: a prospera
fluctuate: a fluctua
fly: a zbura
follow: a urma
follow-advice: a urma
follow-logically: a rezulta
forfeit: a pierde
forget: a uita
forgive: a ierta
formulate: a formula
frown: a se încrunta
fry: a prăji
fulfill: a îndeplini
gasp: a icni
gather: a se aduna
gaze: a privi
get: a obține
giggle: a chicoti
give: a da
gnaw: a roade
go: a merge
go-out: a ieși
go-shopping: a merge la cumpărături
grab: a înșfăca
grow: a crește
grow-up: a crește
grumble: a bombăni
haggle: a se tocmi
hand-out: a împărți
hand-verb: a înmâna
hang: a atârna
happen: a se întâmpla
harm-verb: a dăuna
hate: a urî
have: a avea
hear: a auzi
help: a ajuta
herald: a vesti
hesitate: a ezita
hinder: a îngreuna
hire: a angaja
hit: a lovi
hold: a ține
hold-event: a organiza
honk: a claxona
huddle: a se ghemui
hug: a îmbrățișa
hunt: a vâna
hurt-injure: a răni
identify: a identifica
ignore: a ignora
include: a include
influence-verb: a influența
inherit: a moșteni
insist: a insista
inspire: a inspira
interrupt: a întrerupe
interview-verb: a intervieva
invite: a invita
iron-verb: a călca
itch: a avea mâncărimi
keep: a păstra
keep-store: a ține
kiss: a săruta
knit: a tricota
know: a ști
know-person: a cunoaște
lack: a lipsi
lament: a deplânge
land-verb: a ateriza
last-verb: a dura
laugh: a râde
lead-to: a duce la
learn: a învăța
leave: a pleca
leave-behind: a lăsa
leave-in-state: a lăsa
lend: a împrumuta
let: a lăsa
lie: a zăcea
like: a plăcea
listen: a asculta
live: a locui
lock: a încuia
look: a se uita
look-for: a căuta
look-seem: a arăta
lose: a pierde
lose-game: a pierde
love: a iubi
maintain: a întreține
make: a face
manage: a reuși
march-verb: a mărșălui
may: a se putea
may-allowed: a avea voie
mean: a însemna
measure: a măsura
mediate: a media
meet: a întâlni
meet-satisfy: a îndeplini
melt: a se topi
mention: a menționa
misplace: a rătăci
miss: a pierde
miss-event: a rata
misunderstand: a înțelege greșit
move: a se mișca
multiply: a se înmulți
must: a trebui
must-deduction: trebuie că
need: a avea nevoie
neglect: a neglija
nod: a încuviința
notice: a observa
obey: a se supune
offend: a jigni
offer: a oferi
open: a deschide
order: a comanda
outweigh: a cântări mai mult
overestimate: a supraestima
oversee: a supraveghea
own-verb: a deține
pack: a împacheta
paint: a picta
pass: a trece
pass-exam: a promova
pay: a plăti
peel: a curăța de coajă
perch: a se cocoța
pin-verb: a prinde
plan-verb: a plănui
play: a juca
play-music: a cânta
plummet: a se prăbuși
plunge: a plonja
portray: a înfățișa
postpone: a amâna
pounce: a se năpusti
pound-beat: a bate
practice-verb: a exersa
praise: a lăuda
prefer: a prefera
prepare: a pregăti
press: a apăsa
print: a tipări
prolong: a prelungi
promise: a promite
pronounce: a pronunța
protect: a proteja
prove: a dovedi
provoke: a stârni
publish: a publica
pull: a trage
push: a împinge
put: a pune
rain-verb: a ploua
raise: a ridica
raise-question: a ridica
reach: a ajunge
read: a citi
realize: a-și da seama
reassure: a liniști
rebuild: a reconstrui
rebuke: a mustra
receive: a primi
recognize: a recunoaște
recommend: a recomanda
reduce: a reduce
refund-verb: a rambursa
refuse: a refuza
register: a se înscrie
regret: a regreta
reject: a respinge
relax: a se relaxa
rely: a se baza
remain: a rămâne
remember: a-și aminti
reminisce: a depăna amintiri
remove: a îndepărta
renew: a reînnoi
renovate: a renova
rent-verb: a închiria
repair: a repara
repay: a restitui
reply: a răspunde
report-verb: a relata
require: a necesita
rescue: a salva
resent: a purta pică
resign: a demisiona
respect-verb: a respecta
respond: a răspunde
return: a se întoarce
revise: a revizui
ring-verb: a suna
rise: a se ridica
rub: a freca
ruin: a strica
rumble: a hurui
run: a alerga
run-away: a fugi
rush-in: a da buzna
rustle: a foșni
sacrifice-verb: a sacrifica
sail: a naviga
save: a salva
save-economize: a economisi
save-money: a economisi
say: a spune
scrutinize: a cerceta
search: a căuta
search-through: a scotoci
see: a vedea
seem: a părea
sell: a vinde
send: a trimite
serve: a servi
set-clock: a potrivi
share: a împărți
shave: a se bărbieri
shimmer: a sclipi
should: ar trebui
shout: a striga
show: a arăta
shrink: a se micșora
sigh: a ofta
sign: a semna
sing: a cânta
singe: a pârli
sink-verb: a se scufunda
sit: a ședea
sit-down: a se așeza
skew: a denatura
sleep: a dormi
smell: a mirosi
smile: a zâmbi
snore: a sforăi
solve: a rezolva
sound-verb: a suna
speak: a vorbi
speculate: a specula
spend: a cheltui
spend-time: a petrece
sprout: a încolți
squander: a irosi
stand: a sta în picioare
stand-up: a se ridica
stare: a se holba
start: a începe
stay: a rămâne
steal: a fura
step-verb: a călca
stipulate: a prevedea
stir: a amesteca
stop: a se opri
stop-doing: a înceta
study: a studia
submit: a depune
subsidize: a subvenționa
substantiate: a fundamenta
succeed: a reuși
succumb: a ceda
suffer: a suferi
suffice: a fi de ajuns
suggest: a sugera
support: a sprijini
survive: a supraviețui
suspect: a bănui
swap: a face schimb
sweep: a mătura
swim: a înota
take: a lua
take-medicine: a lua
take-out: a scoate
take-part: a participa
take-somewhere: a duce
take-time: a dura
take-transport: a lua
talk: a vorbi
taste-verb: a gusta
teach: a preda
teem: a mișuna
tell: a spune
tell-instruct: a spune
tend: a tinde
test-verb: a testa
thank: a mulțumi
think: a crede
throw: a arunca
tidy-verb: a face ordine
tie: a lega
touch: a atinge
translate: a traduce
travel: a călători
treat-medically: a trata
trust: a avea încredere
try: a încerca
try-on: a proba
turn: a întoarce
turn-back: a se întoarce
turn-off: a stinge
turn-out: a se dovedi
underestimate: a subestima
understand: a înțelege
unpack: a despacheta
unplug: a scoate din priză
unravel: a desluși
update: a actualiza
use: a folosi
value-verb: a prețui
vanish: a dispărea
vindicate: a da dreptate
visit: a vizita
wait: a aștepta
wake-up: a se trezi
walk: a merge pe jos
want: a vrea
warn: a avertiza
wash: a spăla
waste: a risipi
watch: a se uita
weaken: a slăbi
wear: a purta
whisper: a șopti
win: a câștiga
wish: a-și dori
withdraw: a se retrage
wonder: a se întreba
work: a lucra
work-function: a funcționa
worry: a-și face griji
worry-someone: a îngrijora
write: a scrie
yawn: a căsca
ability: capacitate
accident: accident
accountant: contabil
accuracy: exactitate
address: adresă
admirer: admirator
advantage: avantaj
advertising: publicitate
advice: sfat
afternoon: după-amiază
agility: agilitate
agreement: acord
airline: companie aeriană
airport: aeroport
alarm-clock: deșteptător
amateur: amator
amazement: uimire
amount: cantitate
animal: animal
ankle: gleznă
annex: anexă
anniversary: aniversare
anonymity: anonimat
answer-noun: răspuns
anthology: antologie
anthropology: antropologie
apartment: apartament
apology: scuze
applause: aplauze
apple: măr
appliance: aparat
applicant: solicitant
application: cerere
appointment: programare
apprentice: ucenic
apprenticeship: ucenicie
april: aprilie
aptitude: aptitudine
architect: arhitect
architecture: arhitectură
area: zonă
argument-quarrel: ceartă
armchair: fotoliu
army: armată
article: articol
artifact: artefact
artist: artist
assistant: asistent
attention: atenție
audience: public
authenticity: autenticitate
author: autor
back-body: spate
backpack: rucsac
backup: copie de rezervă
bag: geantă
baker: brutar
bakery: brutărie
balcony: balcon
bank: bancă
banker: bancher
basement: subsol
basket: coș
bathroom: baie
beach: plajă
beard: barbă
bed: pat
bedroom: dormitor
bee: albină
beginner: începător
beginning: început
behavior: comportament
bell: clopot
belongings: lucruri
bench: bancă
beneficiary: beneficiar
bestseller: bestseller
bicycle: bicicletă
bill: factură
biodiversity: biodiversitate
biology: biologie
birthday: zi de naștere
blanket: pătură
blister: bășică
boat: barcă
body: corp
bone: os
book: carte
booking: rezervare
border: graniță
boss: șef
bottle: sticlă
bottom: partea de jos
bouquet: buchet
bowl: castron
box: cutie
bracelet: brățară
branch: creangă
bread: pâine
breakfast: mic dejun
brevity: concizie
bribe: mită
bridge: pod
brochure: broșură
budget: buget
building: clădire
burglar: spărgător
bus: autobuz
butter: unt
button: buton
buyer: cumpărător
cabbage: varză
cable: cablu
cafe: cafenea
cake: tort
calamity: calamitate
calculation: calcul
campaign: campanie
candidate: candidat
candle: lumânare
canoe: canoe
car: mașină
carpenter: tâmplar
carrot: morcov
case: caz
castle: castel
cat: pisică
cave: peșteră
ceiling: tavan
celebrity: vedetă
cellar: pivniță
cello: violoncel
century: secol
chair: scaun
change-noun: schimbare
chapter: capitol
character-story: personaj
cheese: brânză
cherry: cireașă
chess: șah
child: copil
chimney: horn
chocolate: ciocolată
circle: cerc
claim-noun: afirmație
classroom: clasă
client: client
climate: climă
clinic: clinică
clock: ceas
closet: dulap
closing-time: ora închiderii
coal: cărbune
coast: coastă
coat: palton
coffee: cafea
cold-noun: frig
collaboration: colaborare
collapse-noun: prăbușire
colleague: coleg
collection: colecție
color: culoare
commodity: marfă
communication: comunicare
community: comunitate
companionship: tovărășie
company: firmă
compensation: despăgubire
competition: concurs
complaint: plângere
concern: preocupare
concert: concert
conductor: dirijor
conference: conferință
conference-room: sală de conferințe
confidence: încredere
conjecture: presupunere
consternation: consternare
constraint: constrângere
consultation: consultare
contest: concurs
contract: contract
contractor: antreprenor
cook-noun: bucătar
cookie: fursec
cooking: gătit
copy: exemplar
copy-imitation: copie
corner: colț
corporation: corporație
correlation: corelație
cost-noun: cost
cottage: căsuță
counsel: povață
country: țară
countryside: mediu rural
course-direction: curs
criterion: criteriu
critic: critic
criticism: critică
crowd: mulțime
crumb: firimitură
cup: ceașcă
curator: curator
current-water: curent
curtain: perdea
customer: client
cyclist: biciclist
damage: pagubă
data: date
date: dată
daughter: fiică
dawn: zori
day: zi
daytime: timpul zilei
debt: datorie
decade: deceniu
deceit: înșelăciune
decision: decizie
degree: grad
delay: întârziere
delivery: livrare
demolition: demolare
dentist: dentist
deposit: avans
derision: batjocură
desert: deșert
design: design
desire: dorință
desk: birou
dessert: desert
diagram: diagramă
difference: diferență
dinner: cină
diploma: diplomă
director: director
discount: reducere
discovery: descoperire
dishes: vase
dismay: disperare
dispute: dispută
doctor: medic
document: document
dog: câine
doll: păpușă
door: ușă
doubt-noun: îndoială
draft: ciornă
drawback: dezavantaj
drawing: desen
dress: rochie
driver: șofer
drought: secetă
drudgery: corvoadă
duty: datorie
eagle: vultur
ear: ureche
economy: economie
editor: redactor
egg: ou
electricity: electricitate
elephant: elefant
elevator: lift
embassy: ambasadă
employee: angajat
employer: angajator
end: sfârșit
ending: final
energy: energie
engine: motor
engineer: inginer
english: engleză
entrance: intrare
envelope: plic
environment: mediu
equipment: echipament
evening: seară
evidence: dovezi
exam: examen
exhibition: expoziție
experience: experiență
experiment: experiment
expert: expert
explanation: explicație
explosion: explozie
extent: măsură
extinction: dispariție
eye: ochi
fabric: țesătură
face: față
fact: fapt
factory: fabrică
fame: faimă
family: familie
farm: fermă
father: tată
fatigue: oboseală
fear: frică
fence: gard
ferry: feribot
festival: festival
fever: febră
field: câmp
figure-number: cifră
figure-person: siluetă
final-match: finală
finger: deget
fire-blaze: incendiu
firefighter: pompier
fireplace: șemineu
fish: pește
flattery: lingușire
flavor: aromă
flaw: defect
flight: zbor
flood: inundație
flower: floare
flute: flaut
fog: ceață
food: mâncare
food-additive: aditiv alimentar
foot: picior
forecast: prognoză
fossil: fosilă
fountain: fântână
friday: vineri
fridge: frigider
friend: prieten
friendship: prietenie
fruit: fruct
frustration: frustrare
frying-pan: tigaie
furniture: mobilă
future: viitor
gale: vijelie
gallery: galerie
garage: garaj
garden: grădină
gardener: grădinar
garlic: usturoi
gate: poartă
gem: nestemată
genius: geniu
gift: cadou
glasses: ochelari
glove: mănușă
goalkeeper: portar
goods: marfă
goose: gâscă
gourmet: gurmet
graduation: absolvire
grass: iarbă
grievance: nemulțumire
guest: musafir
guidebook: ghid
guitar: chitară
gym: sală de sport
habit: obicei
hand: mână
happiness: fericire
harbor: port
hat: pălărie
head: cap
headline: titlu
heart: inimă
heating: încălzire
hedge: gard viu
helicopter: elicopter
helmet: cască
help-noun: ajutor
hero: erou
hero-brave: erou
heroine: eroină
highway: autostradă
hill: deal
holiday: sărbătoare
home: casă
honey: miere
hospital: spital
hostel: hostel
hotel: hotel
hour: oră
house: casă
hunger: foame
husband: soț
hypothesis: ipoteză
ice: gheață
ice-cream: înghețată
idea: idee
idiosyncrasy: ciudățenie
illness: boală
income: venit
infection: infecție
ingredient: ingredient
inheritance: moștenire
injustice: nedreptate
insect: insectă
inside: interior
inspection: inspecție
instrument: instrument
insurance: asigurare
intention: intenție
interest-money: dobândă
intermediary: intermediar
intuition: intuiție
investigation: anchetă
investor: investitor
invoice: factură
iron: fier
island: insulă
itinerary: itinerar
jacket: geacă
jam: gem
jargon: jargon
jazz: jazz
job: serviciu
job-interview: interviu
journalism: jurnalism
journalist: jurnalist
journey: călătorie
joy: bucurie
judge-contest: jurat
judgment: judecată
juice: suc
key: cheie
kind: fel
kitchen: bucătărie
kitten: pisoi
knack: dar
knife: cuțit
laboratory: laborator
lack-noun: lipsă
ladder: scară
lake: lac
landlady: proprietară
landlord: proprietar
language: limbă
lap: poală
laptop: laptop
lawyer: avocat
leak-noun: scurgere
lease: contract de închiriere
lecture: prelegere
lesson: lecție
letter: scrisoare
lettuce: salată verde
library: bibliotecă
life: viață
light: lumină
light-lamp: lumină
lighting: iluminat
likelihood: probabilitate
list: listă
loan: împrumut
logo: siglă
loss: pierdere
luck: noroc
luggage: bagaj
malfunction: defecțiune
malice: răutate
man: bărbat
manager: manager
manufacturer: producător
manuscript: manuscris
map: hartă
marathon: maraton
mark: urmă
market: piață
marriage: căsnicie
masterpiece: capodoperă
material: material
matter: chestiune
meadow: pajiște
meal: masă
meaning: sens
meat: carne
mechanic: mecanic
mechanism: mecanism
medal: medalie
medication: medicație
medicine: medicament
meeting: ședință
melody: melodie
memory: memorie
memory-recollection: amintire
menu: meniu
merger: fuziune
merit: merit
message: mesaj
method: metodă
methodology: metodologie
microscope: microscop
middle: mijloc
midnight: miezul nopții
milk: lapte
mill: moară
millionaire: milionar
mind: minte
minute: minut
mirror: oglindă
mistake: greșeală
misunderstanding: neînțelegere
mixture: amestec
model-original: model
moment: moment
monday: luni
money: bani
month: lună
moonlight: lumina lunii
morning: dimineață
mother: mamă
motorcycle: motocicletă
mountain: munte
mountaineer: alpinist
mouse: șoarece
mouth: gură
movie: film
museum: muzeu
mushroom: ciupercă
music: muzică
musical-instrument: instrument muzical
mystery: mister
name: nume
nap: pui de somn
necessity: necesitate
necklace: colier
neighbor: vecin
neighborhood: cartier
news: veste
newspaper: ziar
night: noapte
noise: zgomot
noon: prânz
north: nord
nose: nas
nostalgia: nostalgie
note: bilețel
novel: roman
number: număr
nurse: asistentă medicală
object: obiect
obligation: obligație
ocean: ocean
offer-noun: ofertă
office: birou
old-age: bătrânețe
older-brother: frate mai mare
olive: măslină
onion: ceapă
opinion: părere
optimist: optimist
option: opțiune
orchard: livadă
orchestra: orchestră
origin: origine
outcome: rezultat
outset: început
outside: exterior
owl: bufniță
package: colet
page: pagină
pain: durere
painting: tablou
pan: tigaie
pancake: clătită
panorama: panoramă
parasite: parazit
parent: părinte
park: parc
parrot: papagal
part: parte
participant: participant
party: petrecere
party-contract: parte
passenger: pasager
passport: pașaport
past-noun: trecut
pasta: paste
path: potecă
patience: răbdare
patient: pacient
payment: plată
peach: piersică
peanut: arahidă
pear: pară
peasant: țăran
pedestrian: pieton
pencil: creion
peninsula: peninsulă
pension: pensie
people: oameni
person: persoană
pessimist: pesimist
pharmacy: farmacie
philanthropist: filantrop
phone: telefon
photo: fotografie
piano: pian
picnic: picnic
pie: plăcintă
piece: bucată
pigeon: porumbel
pill: pastilă
pine-tree: pin
pineapple: ananas
pizza: pizza
place: loc
plan: plan
plane: avion
planet: planetă
plant: plantă
plastic: plastic
plate: farfurie
platform: peron
plumber: instalator
plumbing: instalație sanitară
population: populație
porch: verandă
portrait: portret
possibility: posibilitate
postcard: carte poștală
posterity: posteritate
pot: oală
potato: cartof
precision: precizie
preconception: prejudecată
predecessor: predecesor
presentation: prezentare
price: preț
printer: imprimantă
prize: premiu
problem: problemă
procedure: procedură
profession: profesie
professional-noun: profesionist
professor: profesor
profit: profit
profitability: rentabilitate
progress: progres
project: proiect
proof: dovadă
proposal: propunere
proposition: propunere
publisher: editură
pumpkin: dovleac
puppy: cățeluș
purpose: scop
qualm: scrupul
queen: regină
question: întrebare
radiator: calorifer
rain: ploaie
rainbow: curcubeu
raincoat: pelerină de ploaie
reader: cititor
reason: motiv
reassurance: încurajare
receipt: bon
recipe: rețetă
recluse: pustnic
reconciliation: împăcare
refrigerator: frigider
refund: rambursare
region: regiune
remark: remarcă
remorse: remușcare
removal: îndepărtare
rent-noun: chirie
repair-noun: reparație
report: raport
reproach: reproș
requirement: cerință
research: cercetare
researcher: cercetător
resemblance: asemănare
reservation: rezervare
resident: locuitor
resilience: reziliență
resource: resursă
restaurant: restaurant
restoration: restaurare
restroom: toaletă
result: rezultat
rice: orez
rift: ruptură
right-entitlement: drept
ring: inel
risk: risc
river: râu
road: drum
rock: piatră
room: cameră
roommate: coleg de cameră
route: traseu
routine: rutină
rug: covor
rule: regulă
rumor: zvon
runner: alergător
sacrifice: sacrificiu
safety: siguranță
sailor: marinar
salad: salată
salary: salariu
sale: vânzare
salt: sare
sample: eșantion
sandal: sanda
sandwich: sandviș
sarcasm: sarcasm
saturday: sâmbătă
sauce: sos
savings: economii
scarf: fular
schedule: program
scholarship: bursă
school: școală
science: știință
scientist: om de știință
scooter: scuter
screenplay: scenariu
seat: loc
second-time: secundă
seed: sămânță
seedling: răsad
seller: vânzător
seminar: seminar
sequel: continuare
service-transport: cursă
setback: eșec
shame: rușine
share-stock: acțiune
shelf: raft
shift: tură
ship: navă
shirt: cămașă
shoe: pantof
shoelace: șiret
shower: duș
side: parte
side-effect: efect secundar
silence: tăcere
silhouette: siluetă
simplicity: simplitate
situation: situație
sketch: schiță
sketchbook: caiet de schițe
sleep-noun: somn
slice: felie
smell-noun: miros
smile-noun: zâmbet
snail: melc
snowstorm: viscol
soap: săpun
soccer: fotbal
sofa: canapea
soil: sol
solitude: singurătate
solution: soluție
son: fiu
song: cântec
sorrow: tristețe
soul: suflet
soup: supă
south: sud
souvenir: suvenir
species: specie
specimen: specimen
speech: discurs
spelling: ortografie
spice: condiment
spider: păianjen
spontaneity: spontaneitate
spoon: lingură
spoonful: lingură
spring: primăvară
stain: pată
staircase: scară
stairs: scări
stamina: rezistență
star: stea
state: stare
station: gară
steel: oțel
stew: tocană
stomachache: durere de stomac
store: magazin
storm: furtună
story: poveste
stove: aragaz
stranger: necunoscut
street: stradă
strength: putere
stress: stres
strong-point: punct forte
student: student
studio: studio
study-noun: studiu
subordinate: subaltern
subsidy: subvenție
subtitle: subtitrare
suburb: suburbie
success: succes
sugar: zahăr
suit: costum
suitcase: valiză
summer: vară
summit: vârf
sunday: duminică
sunrise: răsărit
sunset: apus
supplier: furnizor
suspension: suspendare
sweater: pulover
synopsis: rezumat
table: masă
tactic: tactică
talent: talent
task: sarcină
taxi: taxi
tea: ceai
teacher: profesor
tear: lacrimă
technical-drawing: desen tehnic
telescope: telescop
temptation: ispită
tenacity: tenacitate
tenant: chiriaș
tennis: tenis
terms: condiții
terrace: terasă
terrain: teren
theater: teatru
theory: teorie
thermometer: termometru
thesis: teză
thief: hoț
thing: lucru
thirst: sete
ticket: bilet
tide: maree
time: timp
time-occasion: dată
times-period: vremuri
timidity: timiditate
tomato: roșie
tone: ton
top: vârf
tourist: turist
towel: prosop
town: oraș
traffic: trafic
traffic-light: semafor
train: tren
tram: tramvai
traveler: călător
tree: copac
trifle: fleac
trip: călătorie
truck: camion
trust-noun: încredere
truth: adevăr
tuesday: marți
tulip: lalea
tunnel: tunel
umbrella: umbrelă
university: universitate
use-benefit: folos
vaccine: vaccin
valley: vale
value: valoare
van: dubă
vase: vază
vegetable: legumă
vegetation: vegetație
ventilation: ventilație
verge: prag
vicinity: apropiere
village: sat
villager: sătean
vinegar: oțet
violet: violetă
violin: vioară
virtuoso: virtuoz
visa: viză
visit-noun: vizită
visitor: vizitator
voice: voce
volcano: vulcan
volunteer: voluntar
wage: salariu
wait-noun: așteptare
waiter: chelner
walk-noun: plimbare
wallet: portofel
warning: avertisment
washing-machine: mașină de spălat
watch-noun: ceas
water: apă
waterfall: cascadă
waterfront: faleză
wave: val
way: mod
way-route: drum
website: site
wedding: nuntă
wedding-dress: rochie de mireasă
weed: buruiană
week: săptămână
whale: balenă
wheat: grâu
wife: soție
wildflower: floare de câmp
wind: vânt
window: fereastră
winner: câștigător
winter: iarnă
woman: femeie
wood: lemn
word: cuvânt
work-noun: muncă
worker: muncitor
workshop: atelier
world: lume
wound: rană
wrist: încheietură
writer: scriitor
yacht: iaht
year: an
yoga: yoga
younger-sister: soră mai mică
youth: tinerețe
zoology: zoologie
able: capabil
absurd: absurd
accustomed: obișnuit
additional: suplimentar
affordable: accesibil
afraid: temător
aghast: îngrozit
allergic: alergic
alone: singur
ancient: antic
annual: anual
antique: de epocă
apprehensive: neliniștit
arduous: anevoios
asleep: adormit
astonished: uimit
austere: auster
averse: potrivnic
bad: rău
beautiful: frumos
big: mare
black: negru
blue: albastru
brave: curajos
bright: luminos
brown: maro
bureaucratic: birocratic
busy: ocupat
callous: insensibil
candid: sincer
certain: sigur
cheap: ieftin
chilly: răcoros
clean: curat
clear: clar
close-adj: apropiat
closed: închis
coastal: de coastă
cognitive: cognitiv
cold: rece
comfortable: comod
conciliatory: împăciuitor
conscientious: conștiincios
contemporary: contemporan
contractual: contractual
convenient: convenabil
convinced: convins
correct: corect
counterproductive: contraproductiv
cozy: primitor
credible: credibil
crowded: aglomerat
curious: curios
cynical: cinic
daily: zilnic
dangerous: periculos
daunting: descurajant
dear: drag
delicious: delicios
delighted: încântat
demanding: exigent
dense: dens
derelict: părăginit
detailed: detaliat
detrimental: dăunător
different: diferit
difficult: greu
disparaging: disprețuitor
distant: îndepărtat
dry: uscat
durable: rezistent
easy: ușor
eccentric: excentric
elaborate: elaborat
elated: în culmea fericirii
elderly: în vârstă
elegant: elegant
embarrassed: stânjenit
eminent: eminent
empty: gol
energetic: energic
enormous: enorm
entitled: îndreptățit
ephemeral: efemer
ethical: etic
exhausted: epuizat
exhausting: epuizant
expensive: scump
experienced: experimentat
extra: în plus
fake: fals
familiar: cunoscut
famous: celebru
fascinating: fascinant
faulty: defect
favorite: preferat
ferocious: feroce
financial: financiar
fine-acceptable: în regulă
first: primul
fixed: fix
flexible: flexibil
forgetful: uituc
forlorn: deznădăjduit
formal: oficial
former-first: cel dintâi
formidable: formidabil
free-of-charge: gratuit
fresh: proaspăt
fried: prăjit
full: plin
furious: furios
future-adj: viitor
generous: generos
gentle: blând
genuine: autentic
glad: bucuros
gloomy: posomorât
good: bun
great-degree: mare
green: verde
haphazard: haotic
happy: fericit
harmless: inofensiv
haughty: trufaș
heavy: greu
heavy-intense: puternic
helpful: de ajutor
heroic: eroic
high: înalt
horrible: oribil
hostile: ostil
hot: fierbinte
huge: uriaș
human: uman
hungry: flămând
icy: înghețat
immense: imens
impeccable: impecabil
imperceptible: imperceptibil
impossible: imposibil
independent: independent
indignant: indignat
inexcusable: de neiertat
infallible: infailibil
ingenious: ingenios
inscrutable: de nepătruns
insensitive: lipsit de tact
insightful: pătrunzător
ironic: ironic
isolated: izolat
knowledgeable: bine informat
large: mare
last: ultimul
last-previous: trecut
lasting: durabil
late: întârziat
latter: cel din urmă
lazy: leneș
likely: probabil
limitless: nelimitat
local: local
lonely: singur
long: lung
lost: rătăcit
loud: puternic
low: scăzut
ludicrous: ridicol
lyrical: liric
magnanimous: mărinimos
magnificent: magnific
main: principal
married: căsătorit
meager: sărăcăcios
medieval: medieval
melancholy: melancolic
meteorological: meteorologic
methodical: metodic
meticulous: meticulos
mild: ușor
mistaken: greșit
modern: modern
modest-small: modest
monotonous: monoton
monthly: lunar
naive: naiv
narrow: îngust
near-adj: apropiat
necessary: necesar
negligible: neglijabil
new: nou
next: următor
nice: drăguț
noisy: zgomotos
numb: amorțit
obliged: obligat
offended: jignit
old: vechi
only-adj: singurul
optimistic: optimist
opulent: opulent
orange-color: portocaliu
ornate: ornamentat
outmoded: demodat
painstaking: migălos
paramount: primordial
perceptive: perspicace
perfect: perfect
phenomenal: fenomenal
plain: simplu
plausible: plauzibil
pleasant: plăcut
poisonous: otrăvitor
popular: popular
possible: posibil
precious: prețios
prestigious: prestigios
profound: profund
prohibitive: prohibitiv
prone: predispus
proud: mândru
public: public
punctual: punctual
quiet: liniștit
rare: rar
raw: crud
ready: gata
realistic: realist
reasonable: rezonabil
red: roșu
refreshing: înviorător
regular: regulat
reliable: de încredere
relieved: ușurat
remarkable: remarcabil
resounding: răsunător
retired: pensionat
rickety: șubred
right-person: care are dreptate
rural: rural
safe: sigur
salty: sărat
same: același
sarcastic: sarcastic
satisfied: mulțumit
scared: speriat
second: al doilea
sedentary: sedentar
sensible: chibzuit
sentimental: sentimental
serious: serios
sharp: ascuțit
short: scurt
sick: bolnav
small: mic
smooth: omogen
soft: moale
solar: solar
sole: unic
solitary: solitar
spacious: spațios
spare: de rezervă
special: special
spicy: picant
spontaneous: spontan
steep: abrupt
still-motionless: nemișcat
strange: ciudat
stray: fără stăpân
stressful: stresant
strict: sever
stringent: strict
structural: structural
stuffy: neaerisit
suburban: suburban
superficial: superficial
superfluous: de prisos
surprised: surprins
tacit: tacit
tactful: plin de tact
talented: talentat
tall: înalt
technical: tehnic
tedious: plicticos
third: al treilea
thoughtful: atent
timid: timid
tiny: minuscul
tired: obosit
touched: înduioșat
tranquil: tihnit
treacherous: înșelător
true: adevărat
unable: incapabil
unaware: neștiutor
uncanny: straniu
unemployed: șomer
unequivocal: fără echivoc
unexpected: neașteptat
unlikely: puțin probabil
unnerving: tulburător
unusual: neobișnuit
upset: supărat
urban: urban
urgent: urgent
useful: util
useless: inutil
warm: cald
wary: precaut
wealthy: bogat
well-paid: bine plătit
white: alb
whole: întreg
wild: sălbatic
wise: înțelept
wooden: de lemn
worth: care merită
young: tânăr
abroad: în străinătate
admittedly: ce-i drept
again: din nou
ahead: înainte
all-the-more: cu atât mai
almost: aproape
already: deja
always: mereu
anyway: oricum
at-first: la început
at-least: cel puțin
at-that-time: pe atunci
away: departe
back: înapoi
barely: abia
beforehand: dinainte
bravely: cu curaj
by-mistake: din greșeală
calmly: calm
carefully: cu atenție
clearly: clar
completely: complet
confidently: cu încredere
constantly: întruna
correctly: corect
desperately: cu disperare
differently: altfel
diligently: cu sârguință
earlier: mai devreme
early: devreme
easily: ușor
enormously: enorm
entirely: în întregime
eventually: până la urmă
ever: vreodată
everywhere: peste tot
exactly: exact
far: departe
fiercely: cu înverșunare
finally: în sfârșit
first-adv: mai întâi
first-time: pentru prima dată
fluently: fluent
for-free: gratis
formerly: pe vremuri
frankly: sincer
generally: în general
generously: cu generozitate
gently: cu blândețe
gladly: cu plăcere
happily: cu bucurie
hard-adv: din greu
hardly: abia
hardly-ironic: nu prea
heavily: tare
here: aici
high-adv: sus
hysterically: isteric
immediately: imediat
in-detail: în detaliu
in-person: personal
incidentally: apropo
indefinitely: pe termen nelimitat
inside-adv: înăuntru
instinctively: instinctiv
irrevocably: irevocabil
just: tocmai
last-night: azi-noapte
late-adv: târziu
later: mai târziu
legally: legal
long-ago: demult
long-time: mult timp
loudly: tare
necessarily: neapărat
nervously: cu emoție
never: niciodată
nevertheless: totuși
normally: în mod normal
notoriously: notoriu
now: acum
of-course: desigur
often: des
on-reflection: gândindu-mă mai bine
on-time: la timp
once: o dată
once-formerly: cândva
one-day: într-o zi
online: online
outdoors: în aer liber
outside-adv: afară
overnight: peste noapte
patiently: cu răbdare
perhaps: poate
precisely: tocmai
probably: probabil
proudly: cu mândrie
quickly: repede
quietly: fără zgomot
quite-possibly: foarte posibil
rarely: rar
rather: destul de
really: cu adevărat
reluctantly: fără tragere de inimă
respectively: respectiv
right-direction: la dreapta
secretly: în secret
seldom: rareori
significantly: semnificativ
silently: în tăcere
simply: pur și simplu
slightly: puțin
slowly: încet
smugly: cu îngâmfare
sometimes: uneori
somewhat: oarecum
soon: curând
still: încă
substantially: substanțial
suddenly: deodată
sufficiently: suficient
surreptitiously: pe furiș
terribly: teribil
there: acolo
today: azi
together: împreună
tomorrow: mâine
tonight: diseară
twice: de două ori
unfortunately: din păcate
unusually: neobișnuit
upstairs: la etaj
usually: de obicei
warmly: cu căldură
well: bine
wholly: pe deplin
wistfully: cu nostalgie
yesterday: ieri
yet: încă
