mia: Mia
ms-novak: fru Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: hr. Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Canada
india: Indien
paris: Paris
tokyo: Tokyo
a-few: et par
a-little: lidt
about: om
about-to: ved at
across: tværs over
after: efter
against: mod
ago: for … siden
all: alle
along: langs
also: også
although: selvom
among: blandt
and: og
any: nogen
anyone: nogen
anything: noget
anything-but: alt andet end
around: omkring
as: som
as-if: som om
as-long-as: så længe
as-soon-as: så snart
at: ved
because: fordi
because-of: på grund af
before: før
behind: bag
between: mellem
both: både
but: men
but-rather: men
by: af
congratulations: tillykke
despite: trods
down: ned
during: under
each-other: hinanden
eight: otte
either: enten
enough: nok
even: selv
even-if: selv hvis
every: hver
everyone: alle
everything: alt
excuse-me: undskyld
far-from: langtfra
few: få
five: fem
for: for
for-duration: i
forty: fyrre
four: fire
from: fra
he: han
her: hendes
his: hans
how: hvordan
how-long: hvor længe
how-many: hvor mange
how-much: hvor meget
however: imidlertid
i: jeg
if: hvis
in: i
in-accordance-with: i henhold til
in-case: i tilfælde af
in-front: foran
in-terms-of: med hensyn til
in-view-of: i betragtning af
instead-of: i stedet for
into: ind i
it: det
its: dens
judging-by: at dømme efter
just-as: ligesom
least: mindst
less: mindre
let-alone: endsige
like-similar: som
little-amount: lidt
many: mange
million: million
more: mere
most: mest
much: meget
my: min
near: tæt på
neither: hverken
next-to: ved siden af
nine: ni
no: nej
no-matter: uanset
no-sooner: næppe
nobody: ingen
none: ingen
nor: eller
not: ikke
nothing: ingenting
oclock: klokken
of: af
on: på
on-condition-that: på betingelse af
one: én
one-general: man
only: kun
or: eller
other: anden
otherwise: ellers
our: vores
out: ud
outside-of: uden for
over: over
owing-to: som følge af
own: egen
please: vær så venlig
plenty: masser
provided-that: forudsat
self: selv
several: flere
she: hun
since: siden
six: seks
so: så
so-degree: så
so-that: for at
some: nogle
someone: nogen
something: noget
sorry: undskyld
such: sådan
ten: ti
than: end
thank-you: tak
that: den der
that-clause: at
their: deres
then: så
they: de
thirty: tredive
this: denne
three: tre
through: gennem
throughout: under hele
thus: sådan
to: til
too: for
toward: mod
twelve: tolv
twenty: tyve
two: to
under: under
unless: medmindre
until: indtil
up: op
very: meget
we: vi
what: hvad
whatever: uanset hvad
when: hvornår
when-link: når
where: hvor
where-from: hvorfra
where-link: hvor
where-to: hvorhen
whereas: mens
wherever: uanset hvor
whether: om
which: hvilken
whichever: uanset hvilken
while: mens
who: hvem
whoever: hvem der end
whose: hvis
whose-link: hvis
why: hvorfor
with: med
with-all-due-respect: med al respekt
with-regard-to: vedrørende
within: inden for
without: uden
yes: ja
you: du
you-plural: I
your: din
abhor: afsky
accept: acceptere
accrue: påløbe
act: handle
add: tilsætte
adhere: overholde
admire: beundre
admit: indrømme
adore: elske
affect: påvirke
afford: have råd
agree-consent: gå med til
alleviate: lindre
allot: afsætte
analyze: analysere
announce: meddele
answer: svare
apologize: sige undskyld
appear: dukke op
appreciate: sætte pris på
argue: skændes
arise: opstå
arrest: anholde
arrive: ankomme
ask: spørge
ask-for: bede om
ask-request: bede
attack: angribe
attend: deltage
attract: tiltrække
automate: automatisere
avoid: undgå
babysit: passe børn
bake: bage
bark: gø
be: være
become: blive
beg: trygle
begin: begynde
believe: tro
belong: tilhøre
bequeath: testamentere
blame: give skylden
blow: blæse
boil: koge
book-verb: bestille
borrow: låne
break-down: gå i stykker
break-intransitive: knække
bring: have med
brood: gruble
build: bygge
burn: brænde
burn-intransitive: brænde på
buy: købe
call: ringe
call-name: kalde
calm-verb: berolige
can: kunne
cancel: aflyse
carry: bære
catch: fange
catch-fire: bryde i brand
catch-transport: nå
cause: forårsage
celebrate: fejre
change: ændre
change-intransitive: ændre sig
change-mind: skifte mening
charge-battery: oplade
cheat-swindle: snyde
check: tjekke
chew: tygge
choose: vælge
chop: hakke
clap: klappe
clean-verb: rense
clear-disperse: lette
climb: klatre
close: lukke
clutch: knuge
collaborate: samarbejde
collect: samle
collide: støde sammen
come: komme
commute: pendle
compare: sammenligne
complain: klage
complicate: besværliggøre
comply: overholde
concede: medgive
concentrate: koncentrere sig
conclude: konkludere
condone: billige
confess: tilstå
confide: betro sig
confirm: bekræfte
confuse-mix-up: forveksle
consider: overveje
consider-regard: anse
consult: rådføre sig
contain: indeholde
continue: fortsætte
cook: lave mad
cooperate: samarbejde
cost: koste
cough: hoste
crawl: kravle
create: skabe
creep: liste
criticize: kritisere
cross: krydse
cry: græde
cut: skære
damage-verb: beskadige
dance: danse
daydream: dagdrømme
deceive: bedrage
decide: beslutte
decline: takke nej
decorate: pynte
deliver: levere
demand: kræve
demolish: rive ned
depend: afhænge
deprive: berøve
descend: komme ned
describe: beskrive
design-verb: designe
destroy: ødelægge
die: dø
diminish: mindskes
dine: spise middag
disappear: forsvinde
discover: opdage
discuss: diskutere
disperse: spredes
do: gøre
donate: donere
draw: tegne
drink: drikke
drive: køre
drown: drukne
dye: farve
eat: spise
ebb: trække sig tilbage
echo-verb: give genlyd
edit: redigere
emulate: efterligne
end-verb: slutte
enter: gå ind
estimate: anslå
evoke: vække
exaggerate: overdrive
examine: undersøge
excuse-verb: undskylde
exist: findes
exit: gå ud
expect: forvente
expire: udløbe
explain: forklare
express: udtrykke
fabricate: opdigte
fail: mislykkes
fail-to: undlade
fall: falde
fall-asleep: falde i søvn
fear-verb: frygte
feed: fodre
feel: føle
feign: foregive
fight: kæmpe
finance-verb: finansiere
find: finde
finish: gøre færdig
finish-rank: blive nummer
fish-verb: fiske
fit: passe
fix: ordne
flatter: smigre
flicker: blafre
flourish: trives
fluctuate: svinge
fly: flyve
follow: følge
follow-advice: følge
follow-logically: følge
forfeit: fortabe
forget: glemme
forgive: tilgive
formulate: formulere
frown: rynke panden
fry: stege
fulfill: opfylde
gasp: gispe
gather: samles
gaze: betragte
get: få
giggle: fnise
give: give
gnaw: gnave
go: gå
go-out: gå ud
go-shopping: tage på indkøb
grab: gribe
grow: vokse
grow-up: vokse op
grumble: brokke sig
haggle: prutte om prisen
hand-out: dele ud
hand-verb: række
hang: hænge
happen: ske
harm-verb: skade
hate: hade
have: have
hear: høre
help: hjælpe
herald: varsle
hesitate: tøve
hinder: hæmme
hire: ansætte
hit: slå
hold: holde
hold-event: afholde
honk: dytte
huddle: krybe sammen
hug: kramme
hunt: jage
hurt-injure: slå
identify: identificere
ignore: ignorere
include: inkludere
influence-verb: påvirke
inherit: arve
insist: insistere
inspire: inspirere
interrupt: afbryde
interview-verb: interviewe
invite: invitere
iron-verb: stryge
itch: klø
keep: beholde
keep-store: opbevare
kiss: kysse
knit: strikke
know: vide
know-person: kende
lack: mangle
lament: begræde
land-verb: lande
last-verb: vare
laugh: grine
lead-to: føre til
learn: lære
leave: forlade
leave-behind: efterlade
leave-in-state: efterlade
lend: låne ud
let: lade
lie: ligge
like: kunne lide
listen: lytte
live: bo
lock: låse
look: kigge
look-for: lede efter
look-seem: se ud
lose: miste
lose-game: tabe
love: elske
maintain: vedligeholde
make: lave
manage: klare
march-verb: marchere
may: måske kunne
may-allowed: måtte
mean: betyde
measure: måle
mediate: mægle
meet: møde
meet-satisfy: opfylde
melt: smelte
mention: nævne
misplace: forlægge
miss: komme for sent til
miss-event: gå glip af
misunderstand: misforstå
move: bevæge sig
multiply: mangedobles
must: skulle
must-deduction: måtte
need: have brug for
neglect: forsømme
nod: nikke
notice: bemærke
obey: adlyde
offend: støde
offer: tilbyde
open: åbne
order: bestille
outweigh: opveje
overestimate: overvurdere
oversee: føre tilsyn
own-verb: eje
pack: pakke
paint: male
pass: passere
pass-exam: bestå
pay: betale
peel: skrælle
perch: sidde
pin-verb: fæstne
plan-verb: planlægge
play: spille
play-music: spille
plummet: styrtdykke
plunge: kaste sig
portray: forestille
postpone: udskyde
pounce: kaste sig
pound-beat: hamre
practice-verb: øve sig
praise: rose
prefer: foretrække
prepare: forberede
press: trykke
print: trykke
prolong: forlænge
promise: love
pronounce: udtale
protect: beskytte
prove: bevise
provoke: udløse
publish: udgive
pull: trække
push: skubbe
put: lægge
rain-verb: regne
raise: hæve
raise-question: rejse
reach: nå
read: læse
realize: indse
reassure: berolige
rebuild: genopbygge
rebuke: irettesætte
receive: modtage
recognize: genkende
recommend: anbefale
reduce: mindske
refund-verb: refundere
refuse: nægte
register: tilmelde sig
regret: beklage
reject: afvise
relax: slappe af
rely: være afhængig
remain: forblive
remember: huske
reminisce: mindes
remove: fjerne
renew: forny
renovate: renovere
rent-verb: leje
repair: reparere
repay: tilbagebetale
reply: svare
report-verb: melde
require: kræve
rescue: redde
resent: tage ilde op
resign: sige op
respect-verb: respektere
respond: reagere
return: vende tilbage
revise: revidere
ring-verb: ringe
rise: stige
rub: gnide
ruin: ødelægge
rumble: buldre
run: løbe
run-away: stikke af
rush-in: styrte ind
rustle: pusle
sacrifice-verb: ofre
sail: sejle
save: redde
save-economize: spare
save-money: spare op
say: sige
scrutinize: granske
search: lede
search-through: gennemsøge
see: se
seem: virke
sell: sælge
send: sende
serve: servere
set-clock: stille
share: dele
shave: barbere sig
shimmer: glitre
should: burde
shout: råbe
show: vise
shrink: skrumpe
sigh: sukke
sign: underskrive
sing: synge
singe: svide
sink-verb: synke
sit: sidde
sit-down: sætte sig
skew: skævvride
sleep: sove
smell: lugte
smile: smile
snore: snorke
solve: løse
sound-verb: lyde
speak: tale
speculate: gætte
spend: bruge
spend-time: tilbringe
sprout: spire
squander: formøble
stand: stå
stand-up: rejse sig
stare: stirre
start: begynde
stay: blive
steal: stjæle
step-verb: træde
stipulate: fastsætte
stir: røre
stop: stoppe
stop-doing: holde op
study: studere
submit: indsende
subsidize: yde tilskud
substantiate: underbygge
succeed: lykkes
succumb: give efter
suffer: lide
suffice: slå til
suggest: foreslå
support: støtte
survive: overleve
suspect: have mistanke
swap: bytte
sweep: feje
swim: svømme
take: tage
take-medicine: tage
take-out: tage frem
take-part: deltage
take-somewhere: tage med
take-time: tage
take-transport: tage
talk: snakke
taste-verb: smage
teach: undervise
teem: vrimle
tell: fortælle
tell-instruct: give besked
tend: have tendens
test-verb: teste
thank: takke
think: tænke
throw: kaste
tidy-verb: rydde op
tie: binde
touch: røre
translate: oversætte
travel: rejse
treat-medically: behandle
trust: stole på
try: forsøge
try-on: prøve
turn: dreje
turn-back: vende om
turn-off: slukke
turn-out: vise sig
underestimate: undervurdere
understand: forstå
unpack: pakke ud
unplug: trække stikket ud
unravel: opklare
update: opdatere
use: bruge
value-verb: værdsætte
vanish: forsvinde
vindicate: give ret
visit: besøge
wait: vente
wake-up: vågne
walk: gå
want: ville
warn: advare
wash: vaske
waste: spilde
watch: se
weaken: svække
wear: have på
whisper: hviske
win: vinde
wish: ønske
withdraw: trække sig
wonder: spekulere på
work: arbejde
work-function: virke
worry: bekymre sig
worry-someone: bekymre
write: skrive
yawn: gabe
ability: en evne
accident: en ulykke
accountant: en revisor
accuracy: en nøjagtighed
address: en adresse
admirer: en beundrer
advantage: en fordel
advertising: en reklame
advice: et råd
afternoon: en eftermiddag
agility: en smidighed
agreement: en aftale
airline: et flyselskab
airport: en lufthavn
alarm-clock: et vækkeur
amateur: en amatør
amazement: en forbløffelse
amount: en mængde
animal: et dyr
ankle: en ankel
annex: et anneks
anniversary: en årsdag
anonymity: en anonymitet
answer-noun: et svar
anthology: en antologi
anthropology: antropologi (en)
apartment: en lejlighed
apology: en undskyldning
applause: et bifald
apple: et æble
appliance: et apparat
applicant: en ansøger
application: en ansøgning
appointment: en tid
apprentice: en lærling
apprenticeship: en læretid
april: april
aptitude: et anlæg
architect: en arkitekt
architecture: en arkitektur
area: et område
argument-quarrel: et skænderi
armchair: en lænestol
army: en hær
article: en artikel
artifact: en genstand
artist: en kunstner
assistant: en assistent
attention: en opmærksomhed
audience: et publikum
authenticity: en ægthed
author: en forfatter
back-body: en ryg
backpack: en rygsæk
backup: en sikkerhedskopi
bag: en taske
baker: en bager
bakery: et bageri
balcony: en altan
bank: en bank
banker: en bankmand
basement: en kælder
basket: en kurv
bathroom: et badeværelse
beach: en strand
beard: et skæg
bed: en seng
bedroom: et soveværelse
bee: en bi
beginner: en begynder
beginning: en begyndelse
behavior: en opførsel
bell: en klokke
belongings: ejendele
bench: en bænk
beneficiary: en arving
bestseller: en bestseller
bicycle: en cykel
bill: en regning
biodiversity: en biodiversitet
biology: biologi (en)
birthday: en fødselsdag
blanket: et tæppe
blister: en vabel
boat: en båd
body: en krop
bone: et kødben
book: en bog
booking: en reservation
border: en grænse
boss: en chef
bottle: en flaske
bottom: en bund
bouquet: en buket
bowl: en skål
box: en kasse
bracelet: et armbånd
branch: en gren
bread: et brød
breakfast: morgenmad (en)
brevity: korthed (en)
bribe: en bestikkelse
bridge: en bro
brochure: en brochure
budget: et budget
building: en bygning
burglar: en indbrudstyv
bus: en bus
butter: smør (et)
button: en knap
buyer: en køber
cabbage: kål (en)
cable: et kabel
cafe: en café
cake: en kage
calamity: en katastrofe
calculation: en beregning
campaign: en kampagne
candidate: en kandidat
candle: et stearinlys
canoe: en kano
car: en bil
carpenter: en tømrer
carrot: en gulerod
case: et tilfælde
castle: en borg
cat: en kat
cave: en hule
ceiling: et loft
celebrity: en berømthed
cellar: en kælder
cello: en cello
century: et århundrede
chair: en stol
change-noun: en ændring
chapter: et kapitel
character-story: en figur
cheese: en ost
cherry: et kirsebær
chess: skak (en)
child: et barn
chimney: en skorsten
chocolate: en chokolade
circle: en cirkel
claim-noun: en påstand
classroom: et klasseværelse
client: en kunde
climate: et klima
clinic: en klinik
clock: et ur
closet: et skab
closing-time: en lukketid
coal: kul (et)
coast: en kyst
coat: en frakke
coffee: en kaffe
cold-noun: kulde (en)
collaboration: et samarbejde
collapse-noun: et sammenbrud
colleague: en kollega
collection: en samling
color: en farve
commodity: en vare
communication: en kommunikation
community: et samfund
companionship: et selskab
company: et firma
compensation: en kompensation
competition: en konkurrence
complaint: en klage
concern: et hensyn
concert: en koncert
conductor: en dirigent
conference: en konference
conference-room: et mødelokale
confidence: selvtillid (en)
conjecture: en gisning
consternation: en bestyrtelse
constraint: en begrænsning
consultation: en høring
contest: en konkurrence
contract: en kontrakt
contractor: en entreprenør
cook-noun: en kok
cookie: en småkage
cooking: madlavning (en)
copy: en kopi
copy-imitation: en kopi
corner: et hjørne
corporation: en koncern
correlation: en korrelation
cost-noun: en omkostning
cottage: et sommerhus
counsel: et råd
country: et land
countryside: landet
course-direction: en kurs
criterion: et kriterium
critic: en anmelder
criticism: en kritik
crowd: en folkemængde
crumb: en krumme
cup: en kop
curator: en kurator
current-water: en strøm
curtain: et gardin
customer: en kunde
cyclist: en cyklist
damage: en skade
data: data
date: en dato
daughter: en datter
dawn: et daggry
day: en dag
daytime: en dag
debt: en gæld
decade: et årti
deceit: et bedrag
decision: en beslutning
degree: en grad
delay: en forsinkelse
delivery: en levering
demolition: en nedrivning
dentist: en tandlæge
deposit: et depositum
derision: en hån
desert: en ørken
design: et design
desire: et ønske
desk: et skrivebord
dessert: en dessert
diagram: et diagram
difference: en forskel
dinner: en middag
diploma: et eksamensbevis
director: en direktør
discount: en rabat
discovery: en opdagelse
dishes: en opvask
dismay: en forfærdelse
dispute: en tvist
doctor: en læge
document: et dokument
dog: en hund
doll: en dukke
door: en dør
doubt-noun: en tvivl
draft: et udkast
drawback: en ulempe
drawing: en tegning
dress: en kjole
driver: en chauffør
drought: en tørke
drudgery: et slid
duty: en pligt
eagle: en ørn
ear: et øre
economy: en økonomi
editor: en redaktør
egg: et æg
electricity: strøm (en)
elephant: en elefant
elevator: en elevator
embassy: en ambassade
employee: en medarbejder
employer: en arbejdsgiver
end: en ende
ending: en slutning
energy: en energi
engine: en motor
engineer: en ingeniør
english: engelsk
entrance: en indgang
envelope: en kuvert
environment: et miljø
equipment: udstyr (et)
evening: en aften
evidence: et bevis
exam: en eksamen
exhibition: en udstilling
experience: en erfaring
experiment: et forsøg
expert: en ekspert
explanation: en forklaring
explosion: en eksplosion
extent: et omfang
extinction: en udryddelse
eye: et øje
fabric: et stof
face: et ansigt
fact: et faktum
factory: en fabrik
fame: en berømmelse
family: en familie
farm: en gård
father: en far
fatigue: en træthed
fear: en frygt
fence: et hegn
ferry: en færge
festival: en festival
fever: en feber
field: en mark
figure-number: et tal
figure-person: en skikkelse
final-match: en finale
finger: en finger
fire-blaze: en brand
firefighter: en brandmand
fireplace: en pejs
fish: en fisk
flattery: smiger (en)
flavor: en smag
flaw: en fejl
flight: et fly
flood: en oversvømmelse
flower: en blomst
flute: en fløjte
fog: en tåge
food: mad (en)
food-additive: et tilsætningsstof
foot: en fod
forecast: en vejrudsigt
fossil: et fossil
fountain: et springvand
friday: en fredag
fridge: et køleskab
friend: en ven
friendship: et venskab
fruit: en frugt
frustration: en frustration
frying-pan: en stegepande
furniture: et møbel
future: en fremtid
gale: en kuling
gallery: et galleri
garage: en garage
garden: en have
gardener: en gartner
garlic: et hvidløg
gate: en låge
gem: en ædelsten
genius: et geni
gift: en gave
glasses: briller
glove: en handske
goalkeeper: en målmand
goods: varer
goose: en gås
gourmet: en feinschmecker
graduation: en dimission
grass: græs (et)
grievance: en utilfredshed
guest: en gæst
guidebook: en guidebog
guitar: en guitar
gym: et fitnesscenter
habit: en vane
hand: en hånd
happiness: en lykke
harbor: en havn
hat: en hat
head: et hoved
headline: en overskrift
heart: et hjerte
heating: varme (en)
hedge: en hæk
helicopter: en helikopter
helmet: en hjelm
help-noun: en hjælp
hero: en helt
hero-brave: en helt
heroine: en heltinde
highway: en motorvej
hill: en bakke
holiday: en helligdag
home: et hjem
honey: honning (en)
hospital: et hospital
hostel: et vandrerhjem
hotel: et hotel
hour: en time
house: et hus
hunger: sult (en)
husband: en mand
hypothesis: en hypotese
ice: is (en)
ice-cream: en is
idea: en idé
idiosyncrasy: en særhed
illness: en sygdom
income: en indkomst
infection: en infektion
ingredient: en ingrediens
inheritance: en arv
injustice: en uretfærdighed
insect: et insekt
inside: en inderside
inspection: et eftersyn
instrument: et instrument
insurance: en forsikring
intention: en hensigt
interest-money: en rente
intermediary: en mellemmand
intuition: en intuition
investigation: en efterforskning
investor: en investor
invoice: en faktura
iron: jern (et)
island: en ø
itinerary: en rejserute
jacket: en jakke
jam: syltetøj (et)
jargon: en jargon
jazz: jazz (en)
job: et job
job-interview: en jobsamtale
journalism: journalistik (en)
journalist: en journalist
journey: en rejse
joy: en glæde
judge-contest: en dommer
judgment: en dømmekraft
juice: en juice
key: en nøgle
kind: en slags
kitchen: et køkken
kitten: en killing
knack: en flair
knife: en kniv
laboratory: et laboratorium
lack-noun: en mangel
ladder: en stige
lake: en sø
landlady: en værtinde
landlord: en udlejer
language: et sprog
lap: et skød
laptop: en bærbar
lawyer: en advokat
leak-noun: en utæthed
lease: en lejekontrakt
lecture: et foredrag
lesson: en lektion
letter: et brev
lettuce: en salat
library: et bibliotek
life: et liv
light: et lys
light-lamp: et lys
lighting: en belysning
likelihood: en sandsynlighed
list: en liste
loan: et lån
logo: et logo
loss: et tab
luck: et held
luggage: bagage (en)
malfunction: en fejl
malice: en ondskab
man: en mand
manager: en leder
manufacturer: en producent
manuscript: et manuskript
map: et kort
marathon: et maraton
mark: et mærke
market: et marked
marriage: et ægteskab
masterpiece: et mesterværk
material: et materiale
matter: en sag
meadow: en eng
meal: et måltid
meaning: en betydning
meat: kød (et)
mechanic: en mekaniker
mechanism: en mekanisme
medal: en medalje
medication: en medicin
medicine: en medicin
meeting: et møde
melody: en melodi
memory: en hukommelse
memory-recollection: et minde
menu: et menukort
merger: en fusion
merit: en kvalitet
message: en besked
method: en metode
methodology: en metodik
microscope: et mikroskop
middle: en midte
midnight: midnat (en)
milk: mælk (en)
mill: en mølle
millionaire: en millionær
mind: et sind
minute: et minut
mirror: et spejl
mistake: en fejl
misunderstanding: en misforståelse
mixture: en blanding
model-original: et forbillede
moment: et øjeblik
monday: en mandag
money: penge
month: en måned
moonlight: måneskin (et)
morning: en morgen
mother: en mor
motorcycle: en motorcykel
mountain: et bjerg
mountaineer: en bjergbestiger
mouse: en mus
mouth: en mund
movie: en film
museum: et museum
mushroom: en svamp
music: musik (en)
musical-instrument: et musikinstrument
mystery: et mysterium
name: et navn
nap: en lur
necessity: en nødvendighed
necklace: en halskæde
neighbor: en nabo
neighborhood: et kvarter
news: en nyhed
newspaper: en avis
night: en nat
noise: en lyd
noon: middagstid (en)
north: nord
nose: en næse
nostalgia: en nostalgi
note: en seddel
novel: en roman
number: et nummer
nurse: en sygeplejerske
object: en genstand
obligation: en forpligtelse
ocean: et hav
offer-noun: et tilbud
office: et kontor
old-age: en alderdom
older-brother: en storebror
olive: en oliven
onion: et løg
opinion: en mening
optimist: en optimist
option: en mulighed
orchard: en frugthave
orchestra: et orkester
origin: en oprindelse
outcome: et udfald
outset: en start
outside: en yderside
owl: en ugle
package: en pakke
page: en side
pain: en smerte
painting: et maleri
pan: en pande
pancake: en pandekage
panorama: et panorama
parasite: en parasit
parent: en forælder
park: en park
parrot: en papegøje
part: en del
participant: en deltager
party: en fest
party-contract: en part
passenger: en passager
passport: et pas
past-noun: en fortid
pasta: en pasta
path: en sti
patience: en tålmodighed
patient: en patient
payment: en betaling
peach: en fersken
peanut: en jordnød
pear: en pære
peasant: en bonde
pedestrian: en fodgænger
pencil: en blyant
peninsula: en halvø
pension: en pension
people: folk
person: en person
pessimist: en pessimist
pharmacy: et apotek
philanthropist: en filantrop
phone: en telefon
photo: et billede
piano: et klaver
picnic: en skovtur
pie: en tærte
piece: et stykke
pigeon: en due
pill: en pille
pine-tree: et fyrretræ
pineapple: en ananas
pizza: en pizza
place: et sted
plan: en plan
plane: et fly
planet: en planet
plant: en plante
plastic: plastik (en)
plate: en tallerken
platform: en perron
plumber: en blikkenslager
plumbing: vandrør
population: en befolkning
porch: en veranda
portrait: et portræt
possibility: en mulighed
postcard: et postkort
posterity: en eftertid
pot: en gryde
potato: en kartoffel
precision: en præcision
preconception: en fordom
predecessor: en forgænger
presentation: en præsentation
price: en pris
printer: en printer
prize: en præmie
problem: et problem
procedure: en procedure
profession: et fag
professional-noun: en fagmand
professor: en professor
profit: et overskud
profitability: en rentabilitet
progress: et fremskridt
project: et projekt
proof: et bevis
proposal: et forslag
proposition: et tilbud
publisher: et forlag
pumpkin: et græskar
puppy: en hvalp
purpose: et formål
qualm: en betænkelighed
queen: en dronning
question: et spørgsmål
radiator: en radiator
rain: regn (en)
rainbow: en regnbue
raincoat: en regnfrakke
reader: en læser
reason: en grund
reassurance: en tryghed
receipt: en kvittering
recipe: en opskrift
recluse: en eneboer
reconciliation: en forsoning
refrigerator: et køleskab
refund: en tilbagebetaling
region: en region
remark: en bemærkning
remorse: anger (en)
removal: en fjernelse
rent-noun: en husleje
repair-noun: en reparation
report: en rapport
reproach: en bebrejdelse
requirement: et krav
research: forskning (en)
researcher: en forsker
resemblance: en lighed
reservation: en reservation
resident: en beboer
resilience: en modstandskraft
resource: en ressource
restaurant: en restaurant
restoration: en restaurering
restroom: et toilet
result: et resultat
rice: ris (en)
rift: et brud
right-entitlement: en ret
ring: en ring
risk: en risiko
river: en flod
road: en vej
rock: en sten
room: et værelse
roommate: en værelseskammerat
route: en rute
routine: en rutine
rug: et gulvtæppe
rule: en regel
rumor: et rygte
runner: en løber
sacrifice: et offer
safety: en sikkerhed
sailor: en sømand
salad: en salat
salary: en løn
sale: et salg
salt: salt (et)
sample: en prøve
sandal: en sandal
sandwich: en sandwich
sarcasm: en sarkasme
saturday: en lørdag
sauce: en sovs
savings: en opsparing
scarf: et halstørklæde
schedule: en kalender
scholarship: et legat
school: en skole
science: en videnskab
scientist: en forsker
scooter: en scooter
screenplay: et filmmanuskript
seat: en plads
second-time: et sekund
seed: et frø
seedling: en spire
seller: en sælger
seminar: et seminar
sequel: en fortsættelse
service-transport: en forbindelse
setback: et tilbageslag
shame: en skam
share-stock: en aktie
shelf: en hylde
shift: en vagt
ship: et skib
shirt: en skjorte
shoe: en sko
shoelace: et snørebånd
shower: en bruser
side: en side
side-effect: en bivirkning
silence: en stilhed
silhouette: en silhuet
simplicity: en enkelhed
situation: en situation
sketch: en skitse
sketchbook: en skitsebog
sleep-noun: en søvn
slice: en skive
smell-noun: en duft
smile-noun: et smil
snail: en snegl
snowstorm: en snestorm
soap: en sæbe
soccer: fodbold (en)
sofa: en sofa
soil: jord (en)
solitude: en ensomhed
solution: en løsning
son: en søn
song: en sang
sorrow: en sorg
soul: en sjæl
soup: en suppe
south: syd
souvenir: en souvenir
species: en art
specimen: en prøve
speech: en tale
spelling: en stavning
spice: et krydderi
spider: en edderkop
spontaneity: en spontanitet
spoon: en ske
spoonful: en skefuld
spring: et forår
stain: en plet
staircase: en trappe
stairs: en trappe
stamina: en udholdenhed
star: en stjerne
state: en tilstand
station: en station
steel: stål (et)
stew: en gryderet
stomachache: en mavepine
store: en butik
storm: en storm
story: en historie
stove: et komfur
stranger: en fremmed
street: en gade
strength: en styrke
stress: stress (en)
strong-point: en styrke
student: en studerende
studio: en tegnestue
study-noun: et studie
subordinate: en underordnet
subsidy: et tilskud
subtitle: en undertekst
suburb: en forstad
success: en succes
sugar: sukker (et)
suit: et jakkesæt
suitcase: en kuffert
summer: en sommer
summit: en top
sunday: en søndag
sunrise: en solopgang
sunset: en solnedgang
supplier: en leverandør
suspension: en indstilling
sweater: en trøje
synopsis: et resumé
table: et bord
tactic: en taktik
talent: et talent
task: en opgave
taxi: en taxa
tea: en te
teacher: en lærer
tear: en tåre
technical-drawing: en tegning
telescope: et teleskop
temptation: en fristelse
tenacity: en vedholdenhed
tenant: en lejer
tennis: tennis (en)
terms: vilkår
terrace: en terrasse
terrain: et terræn
theater: et teater
theory: en teori
thermometer: et termometer
thesis: et speciale
thief: en tyv
thing: en ting
thirst: tørst (en)
ticket: en billet
tide: tidevand (et)
time: en tid
time-occasion: en gang
times-period: tider
timidity: en generthed
tomato: en tomat
tone: en tone
top: en top
tourist: en turist
towel: et håndklæde
town: en by
traffic: trafik (en)
traffic-light: et trafiklys
train: et tog
tram: en sporvogn
traveler: en rejsende
tree: et træ
trifle: en bagatel
trip: en rejse
truck: en lastbil
trust-noun: en tillid
truth: en sandhed
tuesday: en tirsdag
tulip: en tulipan
tunnel: en tunnel
umbrella: en paraply
university: et universitet
use-benefit: nytte (en)
vaccine: en vaccine
valley: en dal
value: en værdi
van: en varevogn
vase: en vase
vegetable: en grøntsag
vegetation: en bevoksning
ventilation: en ventilation
verge: en rand
vicinity: en nærhed
village: en landsby
villager: en landsbyboer
vinegar: en eddike
violet: en viol
violin: en violin
virtuoso: en virtuos
visa: et visum
visit-noun: et besøg
visitor: en besøgende
voice: en stemme
volcano: en vulkan
volunteer: en frivillig
wage: en løn
wait-noun: en ventetid
waiter: en tjener
walk-noun: en gåtur
wallet: en pung
warning: en advarsel
washing-machine: en vaskemaskine
watch-noun: et ur
water: vand (et)
waterfall: et vandfald
waterfront: en vandkant
wave: en bølge
way: en måde
way-route: en vej
website: en hjemmeside
wedding: et bryllup
wedding-dress: en brudekjole
weed: ukrudt (et)
week: en uge
whale: en hval
wheat: hvede (en)
wife: en kone
wildflower: en vild blomst
wind: en vind
window: et vindue
winner: en vinder
winter: en vinter
woman: en kvinde
wood: træ (et)
word: et ord
work-noun: et arbejde
worker: en arbejder
workshop: et værksted
world: en verden
wound: et sår
wrist: et håndled
writer: en forfatter
yacht: en yacht
year: et år
yoga: yoga (en)
younger-sister: en lillesøster
youth: en ungdom
zoology: zoologi (en)
able: i stand til
absurd: absurd
accustomed: vant
additional: yderligere
affordable: til at betale
afraid: bange
aghast: forfærdet
allergic: allergisk
alone: alene
ancient: ældgammel
annual: årlig
antique: antik
apprehensive: ængstelig
arduous: anstrengende
asleep: sovende
astonished: forbløffet
austere: spartansk
averse: afvisende
bad: dårlig
beautiful: smuk
big: stor
black: sort
blue: blå
brave: modig
bright: lys
brown: brun
bureaucratic: bureaukratisk
busy: travl
callous: hjerteløs
candid: ærlig
certain: sikker
cheap: billig
chilly: kølig
clean: ren
clear: klar
close-adj: nær
closed: lukket
coastal: ved kysten
cognitive: kognitiv
cold: kold
comfortable: behagelig
conciliatory: forsonlig
conscientious: samvittighedsfuld
contemporary: nutidig
contractual: kontraktlig
convenient: belejlig
convinced: overbevist
correct: rigtig
counterproductive: kontraproduktiv
cozy: hyggelig
credible: troværdig
crowded: overfyldt
curious: nysgerrig
cynical: kynisk
daily: daglig
dangerous: farlig
daunting: uoverskuelig
dear: kær
delicious: lækker
delighted: begejstret
demanding: krævende
dense: tæt
derelict: forfalden
detailed: detaljeret
detrimental: skadelig
different: forskellig
difficult: svær
disparaging: nedsættende
distant: fjern
dry: tør
durable: holdbar
easy: nem
eccentric: excentrisk
elaborate: udførlig
elated: henrykt
elderly: ældre
elegant: elegant
embarrassed: flov
eminent: fremtrædende
empty: tom
energetic: energisk
enormous: enorm
entitled: berettiget
ephemeral: flygtig
ethical: etisk
exhausted: udmattet
exhausting: udmattende
expensive: dyr
experienced: erfaren
extra: ekstra
fake: falsk
familiar: velkendt
famous: berømt
fascinating: fascinerende
faulty: defekt
favorite: yndlings-
ferocious: arrig
financial: økonomisk
fine-acceptable: fin
first: første
fixed: fast
flexible: fleksibel
forgetful: glemsom
forlorn: fortabt
formal: formel
former-first: førstnævnte
formidable: imponerende
free-of-charge: gratis
fresh: frisk
fried: stegt
full: fuld
furious: rasende
future-adj: fremtidig
generous: generøs
gentle: blid
genuine: ægte
glad: glad
gloomy: nedtrykt
good: god
great-degree: stor
green: grøn
haphazard: tilfældig
happy: glad
harmless: uskadelig
haughty: hovmodig
heavy: tung
heavy-intense: kraftig
helpful: nyttig
heroic: heltemodig
high: høj
horrible: rædselsfuld
hostile: fjendtlig
hot: varm
huge: kæmpestor
human: menneskelig
hungry: sulten
icy: iskold
immense: umådelig
impeccable: fejlfri
imperceptible: umærkelig
impossible: umulig
independent: uafhængig
indignant: forarget
inexcusable: utilgivelig
infallible: ufejlbarlig
ingenious: sindrig
inscrutable: uudgrundelig
insensitive: taktløs
insightful: indsigtsfuld
ironic: ironisk
isolated: isoleret
knowledgeable: vidende
large: stor
last: sidste
last-previous: sidste
lasting: varig
late: forsinket
latter: sidstnævnte
lazy: doven
likely: sandsynlig
limitless: ubegrænset
local: lokal
lonely: ensom
long: lang
lost: faret vild
loud: høj
low: lav
ludicrous: latterlig
lyrical: lyrisk
magnanimous: storsindet
magnificent: pragtfuld
main: hoved-
married: gift
meager: spinkel
medieval: middelalderlig
melancholy: melankolsk
meteorological: meteorologisk
methodical: metodisk
meticulous: minutiøs
mild: mild
mistaken: galt på den
modern: moderne
modest-small: beskeden
monotonous: ensformig
monthly: månedlig
naive: naiv
narrow: smal
near-adj: nær
necessary: nødvendig
negligible: ubetydelig
new: ny
next: næste
nice: dejlig
noisy: støjende
numb: følelsesløs
obliged: forpligtet
offended: fornærmet
old: gammel
only-adj: eneste
optimistic: optimistisk
opulent: overdådig
orange-color: orange
ornate: udsmykket
outmoded: forældet
painstaking: møjsommelig
paramount: altafgørende
perceptive: skarpsindig
perfect: perfekt
phenomenal: fænomenal
plain: enkel
plausible: sandsynlig
pleasant: behagelig
poisonous: giftig
popular: populær
possible: mulig
precious: dyrebar
prestigious: anerkendt
profound: dyb
prohibitive: uoverkommelig
prone: modtagelig
proud: stolt
public: offentlig
punctual: punktlig
quiet: stille
rare: sjælden
raw: rå
ready: klar
realistic: realistisk
reasonable: rimelig
red: rød
refreshing: forfriskende
regular: regelmæssig
reliable: pålidelig
relieved: lettet
remarkable: bemærkelsesværdig
resounding: bragende
retired: pensioneret
rickety: vakkelvorn
right-person: have ret
rural: landlig
safe: sikker
salty: salt
same: samme
sarcastic: sarkastisk
satisfied: tilfreds
scared: bange
second: anden
sedentary: stillesiddende
sensible: fornuftig
sentimental: sentimental
serious: alvorlig
sharp: skarp
short: kort
sick: syg
small: lille
smooth: glat
soft: blød
solar: sol-
sole: eneste
solitary: enlig
spacious: rummelig
spare: ekstra
special: særlig
spicy: stærk
spontaneous: spontan
steep: stejl
still-motionless: stille
strange: mærkelig
stray: herreløs
stressful: stressende
strict: streng
stringent: streng
structural: konstruktionsmæssig
stuffy: indelukket
suburban: i forstaden
superficial: overfladisk
superfluous: overflødig
surprised: overrasket
tacit: stiltiende
tactful: taktfuld
talented: talentfuld
tall: høj
technical: teknisk
tedious: kedelig
third: tredje
thoughtful: betænksom
timid: genert
tiny: lillebitte
tired: træt
touched: rørt
tranquil: fredelig
treacherous: lumsk
true: sand
unable: ude af stand til
unaware: uvidende
uncanny: uhyggelig
unemployed: arbejdsløs
unequivocal: entydig
unexpected: uventet
unlikely: usandsynlig
unnerving: foruroligende
unusual: usædvanlig
upset: ked af det
urban: bymæssig
urgent: presserende
useful: nyttig
useless: ubrugelig
warm: varm
wary: på vagt
wealthy: velhavende
well-paid: vellønnet
white: hvid
whole: hel
wild: vild
wise: klog
wooden: af træ
worth: værd
young: ung
abroad: i udlandet
admittedly: ganske vist
again: igen
ahead: frem
all-the-more: så meget desto mere
almost: næsten
already: allerede
always: altid
anyway: alligevel
at-first: i begyndelsen
at-least: mindst
at-that-time: dengang
away: væk
back: tilbage
barely: knap nok
beforehand: på forhånd
bravely: tappert
by-mistake: ved en fejl
calmly: roligt
carefully: forsigtigt
clearly: tydeligt
completely: helt
confidently: selvsikkert
constantly: hele tiden
correctly: rigtigt
desperately: desperat
differently: anderledes
diligently: pligtskyldigt
earlier: tidligere
early: tidligt
easily: nemt
enormously: enormt
entirely: helt
eventually: til sidst
ever: nogensinde
everywhere: overalt
exactly: præcis
far: langt
fiercely: indædt
finally: endelig
first-adv: først
first-time: første gang
fluently: flydende
for-free: gratis
formerly: tidligere
frankly: ærligt talt
generally: generelt
generously: gavmildt
gently: forsigtigt
gladly: gerne
happily: veltilfreds
hard-adv: hårdt
hardly: næppe
hardly-ironic: næppe
heavily: kraftigt
here: her
high-adv: højt
hysterically: hysterisk
immediately: straks
in-detail: i detaljer
in-person: personligt
incidentally: i øvrigt
indefinitely: på ubestemt tid
inside-adv: indenfor
instinctively: instinktivt
irrevocably: uigenkaldeligt
just: lige
last-night: i aftes
late-adv: sent
later: senere
legally: lovligt
long-ago: for længst
long-time: længe
loudly: højt
necessarily: nødvendigvis
nervously: nervøst
never: aldrig
nevertheless: alligevel
normally: normalt
notoriously: notorisk
now: nu
of-course: selvfølgelig
often: ofte
on-reflection: ved nærmere eftertanke
on-time: til tiden
once: en gang
once-formerly: engang
one-day: en dag
online: online
outdoors: udendørs
outside-adv: udenfor
overnight: på én nat
patiently: tålmodigt
perhaps: måske
precisely: præcis
probably: sandsynligvis
proudly: stolt
quickly: hurtigt
quietly: stille
quite-possibly: meget vel
rarely: sjældent
rather: temmelig
really: virkelig
reluctantly: modvilligt
respectively: henholdsvis
right-direction: til højre
secretly: i smug
seldom: sjældent
significantly: markant
silently: uden et ord
simply: bare
slightly: en smule
slowly: langsomt
smugly: selvtilfreds
sometimes: nogle gange
somewhat: en anelse
soon: snart
still: stadig
substantially: væsentligt
suddenly: pludselig
sufficiently: tilstrækkeligt
surreptitiously: i smug
terribly: frygtelig
there: der
today: i dag
together: sammen
tomorrow: i morgen
tonight: i aften
twice: to gange
unfortunately: desværre
unusually: usædvanligt
upstairs: ovenpå
usually: som regel
warmly: varmt
well: godt
wholly: helt
wistfully: længselsfuldt
yesterday: i går
yet: endnu
