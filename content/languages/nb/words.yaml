mia: Mia
ms-novak: fru Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: herr Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Canada
india: India
paris: Paris
tokyo: Tokyo
a-few: noen
a-little: litt
about: om
about-to: i ferd med
across: over
after: etter
against: mot
ago: for … siden
all: alle
along: langs
also: også
although: selv om
among: blant
and: og
any: noen
anyone: noen
anything: noe
anything-but: alt annet enn
around: rundt
as: som
as-if: som om
as-long-as: så lenge
as-soon-as: så snart
at: ved
because: fordi
because-of: på grunn av
before: før
behind: bak
between: mellom
both: begge
but: men
but-rather: men snarere
by: av
congratulations: gratulerer
despite: til tross for
down: ned
during: under
each-other: hverandre
eight: åtte
either: enten
enough: nok
even: til og med
even-if: selv om
every: hver
everyone: alle
everything: alt
excuse-me: unnskyld
far-from: langt fra
few: få
five: fem
for: for
for-duration: i
forty: førti
four: fire
from: fra
he: han
her: hennes
his: hans
how: hvordan
how-long: hvor lenge
how-many: hvor mange
how-much: hvor mye
however: imidlertid
i: jeg
if: hvis
in: i
in-accordance-with: i samsvar med
in-case: i tilfelle
in-front: foran
in-terms-of: når det gjelder
in-view-of: i lys av
instead-of: i stedet for
into: inn i
it: det
its: dens
judging-by: å dømme etter
just-as: akkurat som
least: minst
less: mindre
let-alone: langt mindre
like-similar: som
little-amount: lite
many: mange
million: million
more: mer
most: mest
much: mye
my: min
near: nær
neither: verken
next-to: ved siden av
nine: ni
no: nei
no-matter: uansett
no-sooner: ikke før
nobody: ingen
none: ingen
nor: eller
not: ikke
nothing: ingenting
oclock: klokken
of: av
on: på
on-condition-that: på betingelse av at
one: én
one-general: man
only: bare
or: eller
other: annen
otherwise: ellers
our: vår
out: ut
outside-of: utenfor
over: over
owing-to: grunnet
own: egen
please: vær så snill
plenty: rikelig
provided-that: forutsatt at
self: selv
several: flere
she: hun
since: siden
six: seks
so: så
so-degree: så
so-that: slik at
some: noen
someone: noen
something: noe
sorry: beklager
such: slik
ten: ti
than: enn
thank-you: takk
that: den
that-clause: at
their: deres
then: så
they: de
thirty: tretti
this: denne
three: tre
through: gjennom
throughout: gjennom hele
thus: slik
to: til
too: for
toward: mot
twelve: tolv
twenty: tjue
two: to
under: under
unless: med mindre
until: til
up: opp
very: veldig
we: vi
what: hva
whatever: uansett hva
when: når
when-link: når
where: hvor
where-from: hvorfra
where-link: der
where-to: hvor
whereas: mens
wherever: uansett hvor
whether: om
which: hvilken
whichever: uansett hvilken
while: mens
who: hvem
whoever: den som
whose: hvem sin
whose-link: hvis
why: hvorfor
with: med
with-all-due-respect: med all respekt
with-regard-to: med hensyn til
within: innen
without: uten
yes: ja
you: du
you-plural: dere
your: din
abhor: avsky
accept: godta
accrue: påløpe
act: opptre
add: legge til
adhere: overholde
admire: beundre
admit: innrømme
adore: forgude
affect: påvirke
afford: ha råd til
agree-consent: gå med på
alleviate: lindre
allot: tildele
analyze: analysere
announce: kunngjøre
answer: svare
apologize: be om unnskyldning
appear: dukke opp
appreciate: sette pris på
argue: krangle
arise: oppstå
arrest: arrestere
arrive: komme frem
ask: spørre
ask-for: be om
ask-request: be
attack: angripe
attend: delta
attract: tiltrekke
automate: automatisere
avoid: unngå
babysit: sitte barnevakt
bake: bake
bark: bjeffe
be: være
become: bli
beg: trygle
begin: begynne
believe: tro
belong: tilhøre
bequeath: testamentere
blame: klandre
blow: blåse
boil: koke
book-verb: bestille
borrow: låne
break-down: gå i stykker
break-intransitive: gå i stykker
bring: ta med
brood: gruble
build: bygge
burn: brenne
burn-intransitive: bli brent
buy: kjøpe
call: ringe
call-name: kalle
calm-verb: berolige
can: kunne
cancel: avlyse
carry: bære
catch: fange
catch-fire: ta fyr
catch-transport: rekke
cause: forårsake
celebrate: feire
change: endre
change-intransitive: forandre seg
change-mind: ombestemme seg
charge-battery: lade
cheat-swindle: svindle
check: sjekke
chew: tygge
choose: velge
chop: hakke
clap: klappe
clean-verb: vaske
clear-disperse: lette
climb: klatre
close: lukke
clutch: holde fast i
collaborate: samarbeide
collect: samle på
collide: kollidere
come: komme
commute: pendle
compare: sammenligne
complain: klage
complicate: komplisere
comply: overholde
concede: medgi
concentrate: konsentrere seg
conclude: konkludere
condone: godta
confess: tilstå
confide: betro seg
confirm: bekrefte
confuse-mix-up: forveksle
consider: vurdere
consider-regard: anse
consult: rådføre seg
contain: inneholde
continue: fortsette
cook: lage mat
cooperate: samarbeide
cost: koste
cough: hoste
crawl: krype
create: skape
creep: liste seg
criticize: kritisere
cross: krysse
cry: gråte
cut: skjære
damage-verb: skade
dance: danse
daydream: dagdrømme
deceive: lure
decide: bestemme
decline: takke nei
decorate: pynte
deliver: levere
demand: kreve
demolish: rive
depend: avhenge
deprive: frata
descend: gå ned
describe: beskrive
design-verb: designe
destroy: ødelegge
die: dø
diminish: avta
dine: spise middag
disappear: forsvinne
discover: oppdage
discuss: diskutere
disperse: spre seg
do: gjøre
donate: donere
draw: tegne
drink: drikke
drive: kjøre
drown: drukne
dye: farge
eat: spise
ebb: ebbe ut
echo-verb: gjalle
edit: redigere
emulate: etterligne
end-verb: slutte
enter: gå inn
estimate: anslå
evoke: vekke
exaggerate: overdrive
examine: undersøke
excuse-verb: unnskylde
exist: finnes
exit: gå ut
expect: forvente
expire: utløpe
explain: forklare
express: uttrykke
fabricate: dikte opp
fail: mislykkes
fail-to: unnlate
fall: falle
fall-asleep: sovne
fear-verb: frykte
feed: mate
feel: føle
feign: late som
fight: kjempe
finance-verb: finansiere
find: finne
finish: fullføre
finish-rank: plassere seg
fish-verb: fiske
fit: passe
fix: fikse
flatter: smigre
flicker: blafre
flourish: blomstre
fluctuate: svinge
fly: fly
follow: følge
follow-advice: følge
follow-logically: følge
forfeit: tape
forget: glemme
forgive: tilgi
formulate: formulere
frown: rynke pannen
fry: steke
fulfill: oppfylle
gasp: gispe
gather: samles
gaze: betrakte
get: få
giggle: fnise
give: gi
gnaw: gnage
go: dra
go-out: gå ut
go-shopping: handle
grab: gripe
grow: vokse
grow-up: vokse opp
grumble: murre
haggle: prute
hand-out: dele ut
hand-verb: rekke
hang: henge
happen: skje
harm-verb: skade
hate: hate
have: ha
hear: høre
help: hjelpe
herald: varsle
hesitate: nøle
hinder: hindre
hire: ansette
hit: treffe
hold: holde
hold-event: holde
honk: tute
huddle: krype sammen
hug: klemme
hunt: jakte
hurt-injure: skade
identify: identifisere
ignore: ignorere
include: inkludere
influence-verb: påvirke
inherit: arve
insist: insistere
inspire: inspirere
interrupt: avbryte
interview-verb: intervjue
invite: invitere
iron-verb: stryke
itch: klø
keep: beholde
keep-store: oppbevare
kiss: kysse
knit: strikke
know: vite
know-person: kjenne
lack: mangle
lament: sørge over
land-verb: lande
last-verb: vare
laugh: le
lead-to: føre til
learn: lære
leave: dra
leave-behind: legge igjen
leave-in-state: etterlate
lend: låne bort
let: la
lie: ligge
like: like
listen: lytte
live: bo
lock: låse
look: se
look-for: lete etter
look-seem: se ut
lose: miste
lose-game: tape
love: elske
maintain: vedlikeholde
make: lage
manage: klare
march-verb: marsjere
may: kunne
may-allowed: få lov
mean: bety
measure: måle
mediate: megle
meet: møte
meet-satisfy: oppfylle
melt: smelte
mention: nevne
misplace: rote bort
miss: ikke rekke
miss-event: gå glipp av
misunderstand: misforstå
move: flytte
multiply: bli flere
must: måtte
must-deduction: måtte
need: trenge
neglect: forsømme
nod: nikke
notice: merke
obey: adlyde
offend: fornærme
offer: tilby
open: åpne
order: bestille
outweigh: oppveie
overestimate: overvurdere
oversee: føre tilsyn med
own-verb: eie
pack: pakke
paint: male
pass: passere
pass-exam: bestå
pay: betale
peel: skrelle
perch: sitte
pin-verb: feste
plan-verb: planlegge
play: spille
play-music: spille
plummet: stupe
plunge: stupe
portray: skildre
postpone: utsette
pounce: kaste seg
pound-beat: hamre
practice-verb: øve
praise: rose
prefer: foretrekke
prepare: forberede
press: trykke
print: skrive ut
prolong: forlenge
promise: love
pronounce: uttale
protect: beskytte
prove: bevise
provoke: fremkalle
publish: gi ut
pull: trekke
push: dytte
put: legge
rain-verb: regne
raise: heve
raise-question: reise
reach: nå
read: lese
realize: innse
reassure: berolige
rebuild: gjenoppbygge
rebuke: irettesette
receive: motta
recognize: kjenne igjen
recommend: anbefale
reduce: redusere
refund-verb: refundere
refuse: nekte
register: melde seg på
regret: angre
reject: avvise
relax: slappe av
rely: stole
remain: forbli
remember: huske
reminisce: mimre
remove: fjerne
renew: fornye
renovate: pusse opp
rent-verb: leie
repair: reparere
repay: betale tilbake
reply: svare
report-verb: melde
require: kreve
rescue: redde
resent: mislike
resign: si opp
respect-verb: respektere
respond: svare
return: komme tilbake
revise: revidere
ring-verb: ringe
rise: stige
rub: gni
ruin: ødelegge
rumble: rumle
run: løpe
run-away: stikke av
rush-in: storme inn
rustle: rasle
sacrifice-verb: ofre
sail: seile
save: redde
save-economize: spare
save-money: spare
say: si
scrutinize: granske
search: lete
search-through: gjennomsøke
see: se
seem: virke
sell: selge
send: sende
serve: servere
set-clock: stille
share: dele
shave: barbere seg
shimmer: glitre
should: burde
shout: rope
show: vise
shrink: krympe
sigh: sukke
sign: signere
sing: synge
singe: svi
sink-verb: synke
sit: sitte
sit-down: sette seg
skew: forvrenge
sleep: sove
smell: lukte
smile: smile
snore: snorke
solve: løse
sound-verb: høres ut
speak: snakke
speculate: spekulere
spend: bruke
spend-time: tilbringe
sprout: spire
squander: sløse bort
stand: stå
stand-up: reise seg
stare: stirre
start: begynne
stay: bli
steal: stjele
step-verb: tråkke
stipulate: fastsette
stir: røre
stop: stoppe
stop-doing: slutte
study: studere
submit: levere
subsidize: subsidiere
substantiate: underbygge
succeed: lykkes
succumb: gi etter
suffer: lide
suffice: være nok
suggest: foreslå
support: støtte
survive: overleve
suspect: mistenke
swap: bytte
sweep: feie
swim: svømme
take: ta
take-medicine: ta
take-out: ta frem
take-part: delta
take-somewhere: ta med
take-time: ta
take-transport: ta
talk: snakke
taste-verb: smake
teach: lære bort
teem: myldre
tell: fortelle
tell-instruct: be
tend: ha en tendens til
test-verb: teste
thank: takke
think: tro
throw: kaste
tidy-verb: rydde
tie: knyte
touch: røre
translate: oversette
travel: reise
treat-medically: behandle
trust: stole på
try: prøve
try-on: prøve
turn: svinge
turn-back: snu
turn-off: slå av
turn-out: vise seg
underestimate: undervurdere
understand: forstå
unpack: pakke ut
unplug: koble fra
unravel: oppklare
update: oppdatere
use: bruke
value-verb: verdsette
vanish: forsvinne
vindicate: gi rett
visit: besøke
wait: vente
wake-up: våkne
walk: gå
want: ville
warn: advare
wash: vaske
waste: sløse
watch: se på
weaken: svekke
wear: ha på seg
whisper: hviske
win: vinne
wish: ønske
withdraw: trekke seg
wonder: lure på
work: jobbe
work-function: virke
worry: bekymre seg
worry-someone: bekymre
write: skrive
yawn: gjespe
ability: en evne
accident: en ulykke
accountant: en regnskapsfører
accuracy: en nøyaktighet
address: en adresse
admirer: en beundrer
advantage: en fordel
advertising: en reklame
advice: et råd
afternoon: en ettermiddag
agility: en smidighet
agreement: en avtale
airline: et flyselskap
airport: en flyplass
alarm-clock: en vekkerklokke
amateur: en amatør
amazement: en forbløffelse
amount: en mengde
animal: et dyr
ankle: en ankel
annex: et tilbygg
anniversary: et jubileum
anonymity: en anonymitet
answer-noun: et svar
anthology: en antologi
anthropology: en antropologi
apartment: en leilighet
apology: en unnskyldning
applause: en applaus
apple: et eple
appliance: et apparat
applicant: en søker
application: en søknad
appointment: en time
apprentice: en lærling
apprenticeship: en læretid
april: april
aptitude: et anlegg
architect: en arkitekt
architecture: en arkitektur
area: et område
argument-quarrel: en krangel
armchair: en lenestol
army: en hær
article: en artikkel
artifact: en oldsak
artist: en kunstner
assistant: en assistent
attention: en oppmerksomhet
audience: et publikum
authenticity: en ekthet
author: en forfatter
back-body: en rygg
backpack: en ryggsekk
backup: en sikkerhetskopi
bag: en veske
baker: en baker
bakery: et bakeri
balcony: en balkong
bank: en bank
banker: en bankmann
basement: en kjeller
basket: en kurv
bathroom: et bad
beach: en strand
beard: et skjegg
bed: en seng
bedroom: et soverom
bee: en bie
beginner: en nybegynner
beginning: en begynnelse
behavior: en oppførsel
bell: en klokke
belongings: eiendeler
bench: en benk
beneficiary: en arving
bestseller: en bestselger
bicycle: en sykkel
bill: en regning
biodiversity: et artsmangfold
biology: en biologi
birthday: en bursdag
blanket: et teppe
blister: et gnagsår
boat: en båt
body: en kropp
bone: et bein
book: en bok
booking: en bestilling
border: en grense
boss: en sjef
bottle: en flaske
bottom: en bunn
bouquet: en bukett
bowl: en skål
box: en eske
bracelet: et armbånd
branch: en gren
bread: et brød
breakfast: en frokost
brevity: en korthet
bribe: en bestikkelse
bridge: en bro
brochure: en brosjyre
budget: et budsjett
building: en bygning
burglar: en innbruddstyv
bus: en buss
butter: et smør
button: en knapp
buyer: en kjøper
cabbage: en kål
cable: en ledning
cafe: en kafé
cake: en kake
calamity: en katastrofe
calculation: en beregning
campaign: en kampanje
candidate: en kandidat
candle: et stearinlys
canoe: en kano
car: en bil
carpenter: en snekker
carrot: en gulrot
case: et tilfelle
castle: et slott
cat: en katt
cave: en hule
ceiling: et tak
celebrity: en kjendis
cellar: en kjeller
cello: en cello
century: et århundre
chair: en stol
change-noun: en endring
chapter: et kapittel
character-story: en figur
cheese: en ost
cherry: et kirsebær
chess: en sjakk
child: et barn
chimney: en skorstein
chocolate: en sjokolade
circle: en sirkel
claim-noun: en påstand
classroom: et klasserom
client: en kunde
climate: et klima
clinic: en klinikk
clock: en klokke
closet: et klesskap
closing-time: en stengetid
coal: et kull
coast: en kyst
coat: en frakk
coffee: en kaffe
cold-noun: en kulde
collaboration: et samarbeid
collapse-noun: et sammenbrudd
colleague: en kollega
collection: en samling
color: en farge
commodity: en vare
communication: en kommunikasjon
community: et lokalsamfunn
companionship: et samvær
company: et firma
compensation: en erstatning
competition: en konkurranse
complaint: en klage
concern: et hensyn
concert: en konsert
conductor: en dirigent
conference: en konferanse
conference-room: et møterom
confidence: en selvtillit
conjecture: en gjetning
consternation: en bestyrtelse
constraint: en begrensning
consultation: en høring
contest: en konkurranse
contract: en kontrakt
contractor: en entreprenør
cook-noun: en kokk
cookie: en kjeks
cooking: en matlaging
copy: et eksemplar
copy-imitation: en kopi
corner: et hjørne
corporation: et konsern
correlation: en sammenheng
cost-noun: en kostnad
cottage: en hytte
counsel: et råd
country: et land
countryside: en landsbygd
course-direction: en kurs
criterion: et kriterium
critic: en kritiker
criticism: en kritikk
crowd: en folkemengde
crumb: en smule
cup: en kopp
curator: en kurator
current-water: en strøm
curtain: en gardin
customer: en kunde
cyclist: en syklist
damage: en skade
data: data
date: en dato
daughter: en datter
dawn: et daggry
day: en dag
daytime: en dagtid
debt: en gjeld
decade: et tiår
deceit: et bedrag
decision: en beslutning
degree: en grad
delay: en forsinkelse
delivery: en levering
demolition: en riving
dentist: en tannlege
deposit: et depositum
derision: en hån
desert: en ørken
design: et design
desire: et ønske
desk: et skrivebord
dessert: en dessert
diagram: et diagram
difference: en forskjell
dinner: en middag
diploma: et vitnemål
director: en direktør
discount: en rabatt
discovery: en oppdagelse
dishes: en oppvask
dismay: en forferdelse
dispute: en tvist
doctor: en lege
document: et dokument
dog: en hund
doll: en dukke
door: en dør
doubt-noun: en tvil
draft: et utkast
drawback: en ulempe
drawing: en tegning
dress: en kjole
driver: en sjåfør
drought: en tørke
drudgery: et slit
duty: en plikt
eagle: en ørn
ear: et øre
economy: en økonomi
editor: en redaktør
egg: et egg
electricity: en strøm
elephant: en elefant
elevator: en heis
embassy: en ambassade
employee: en ansatt
employer: en arbeidsgiver
end: en slutt
ending: en slutt
energy: en energi
engine: en motor
engineer: en ingeniør
english: engelsk
entrance: en inngang
envelope: en konvolutt
environment: et miljø
equipment: et utstyr
evening: en kveld
evidence: et bevis
exam: en eksamen
exhibition: en utstilling
experience: en erfaring
experiment: et forsøk
expert: en ekspert
explanation: en forklaring
explosion: en eksplosjon
extent: en grad
extinction: en utryddelse
eye: et øye
fabric: et stoff
face: et ansikt
fact: et faktum
factory: en fabrikk
fame: en berømmelse
family: en familie
farm: en gård
father: en far
fatigue: en tretthet
fear: en frykt
fence: et gjerde
ferry: en ferge
festival: en festival
fever: en feber
field: en åker
figure-number: et tall
figure-person: en skikkelse
final-match: en finale
finger: en finger
fire-blaze: en brann
firefighter: en brannmann
fireplace: en peis
fish: en fisk
flattery: en smiger
flavor: en smak
flaw: en svakhet
flight: en flyreise
flood: en flom
flower: en blomst
flute: en fløyte
fog: en tåke
food: en mat
food-additive: et tilsetningsstoff
foot: en fot
forecast: en værmelding
fossil: et fossil
fountain: en fontene
friday: en fredag
fridge: et kjøleskap
friend: en venn
friendship: et vennskap
fruit: en frukt
frustration: en frustrasjon
frying-pan: en stekepanne
furniture: møbler
future: en fremtid
gale: en kuling
gallery: et galleri
garage: en garasje
garden: en hage
gardener: en gartner
garlic: en hvitløk
gate: en port
gem: en edelstein
genius: et geni
gift: en gave
glasses: briller
glove: en hanske
goalkeeper: en målvakt
goods: varer
goose: en gås
gourmet: en feinschmecker
graduation: en uteksaminering
grass: et gress
grievance: en klage
guest: en gjest
guidebook: en reisehåndbok
guitar: en gitar
gym: et treningssenter
habit: en vane
hand: en hånd
happiness: en lykke
harbor: en havn
hat: en hatt
head: et hode
headline: en overskrift
heart: et hjerte
heating: en oppvarming
hedge: en hekk
helicopter: et helikopter
helmet: en hjelm
help-noun: en hjelp
hero: en helt
hero-brave: en helt
heroine: en heltinne
highway: en motorvei
hill: en ås
holiday: en fridag
home: et hjem
honey: en honning
hospital: et sykehus
hostel: et vandrerhjem
hotel: et hotell
hour: en time
house: et hus
hunger: en sult
husband: en mann
hypothesis: en hypotese
ice: en is
ice-cream: en is
idea: en idé
idiosyncrasy: en særhet
illness: en sykdom
income: en inntekt
infection: en infeksjon
ingredient: en ingrediens
inheritance: en arv
injustice: en urett
insect: et insekt
inside: en innside
inspection: en inspeksjon
instrument: et instrument
insurance: en forsikring
intention: en hensikt
interest-money: en rente
intermediary: en mellommann
intuition: en intuisjon
investigation: en undersøkelse
investor: en investor
invoice: en faktura
iron: et jern
island: en øy
itinerary: en reiserute
jacket: en jakke
jam: et syltetøy
jargon: en sjargong
jazz: en jazz
job: en jobb
job-interview: et jobbintervju
journalism: en journalistikk
journalist: en journalist
journey: en reise
joy: en glede
judge-contest: en dommer
judgment: en dømmekraft
juice: en juice
key: en nøkkel
kind: en type
kitchen: et kjøkken
kitten: en kattunge
knack: et håndlag
knife: en kniv
laboratory: et laboratorium
lack-noun: en mangel
ladder: en stige
lake: en innsjø
landlady: en husvertinne
landlord: en utleier
language: et språk
lap: et fang
laptop: en laptop
lawyer: en advokat
leak-noun: en lekkasje
lease: en leiekontrakt
lecture: en forelesning
lesson: en time
letter: et brev
lettuce: en salat
library: et bibliotek
life: et liv
light: et lys
light-lamp: et lys
lighting: en belysning
likelihood: en sannsynlighet
list: en liste
loan: et lån
logo: en logo
loss: et tap
luck: et hell
luggage: en bagasje
malfunction: en funksjonsfeil
malice: en ondskap
man: en mann
manager: en leder
manufacturer: en produsent
manuscript: et manuskript
map: et kart
marathon: en maraton
mark: et merke
market: et marked
marriage: et ekteskap
masterpiece: et mesterverk
material: et materiale
matter: en sak
meadow: en eng
meal: et måltid
meaning: en betydning
meat: et kjøtt
mechanic: en mekaniker
mechanism: en mekanisme
medal: en medalje
medication: et legemiddel
medicine: en medisin
meeting: et møte
melody: en melodi
memory: en hukommelse
memory-recollection: et minne
menu: en meny
merger: en fusjon
merit: et fortrinn
message: en melding
method: en metode
methodology: en metodikk
microscope: et mikroskop
middle: en midte
midnight: en midnatt
milk: en melk
mill: en mølle
millionaire: en millionær
mind: et sinn
minute: et minutt
mirror: et speil
mistake: en feil
misunderstanding: en misforståelse
mixture: en blanding
model-original: en modell
moment: et øyeblikk
monday: en mandag
money: penger
month: en måned
moonlight: et måneskinn
morning: en morgen
mother: en mor
motorcycle: en motorsykkel
mountain: et fjell
mountaineer: en fjellklatrer
mouse: en mus
mouth: en munn
movie: en film
museum: et museum
mushroom: en sopp
music: en musikk
musical-instrument: et musikkinstrument
mystery: et mysterium
name: et navn
nap: en lur
necessity: en nødvendighet
necklace: et halskjede
neighbor: en nabo
neighborhood: et nabolag
news: en nyhet
newspaper: en avis
night: en natt
noise: en lyd
noon: klokken tolv
north: nord
nose: en nese
nostalgia: en nostalgi
note: en lapp
novel: en roman
number: et nummer
nurse: en sykepleier
object: en gjenstand
obligation: en forpliktelse
ocean: et hav
offer-noun: et tilbud
office: et kontor
old-age: en alderdom
older-brother: en storebror
olive: en oliven
onion: en løk
opinion: en mening
optimist: en optimist
option: et alternativ
orchard: en frukthage
orchestra: et orkester
origin: en opprinnelse
outcome: et utfall
outset: en start
outside: en utside
owl: en ugle
package: en pakke
page: en side
pain: en smerte
painting: et maleri
pan: en panne
pancake: en pannekake
panorama: et panorama
parasite: en parasitt
parent: en forelder
park: en park
parrot: en papegøye
part: en del
participant: en deltaker
party: en fest
party-contract: en part
passenger: en passasjer
passport: et pass
past-noun: en fortid
pasta: en pasta
path: en sti
patience: en tålmodighet
patient: en pasient
payment: en betaling
peach: en fersken
peanut: en peanøtt
pear: en pære
peasant: en bonde
pedestrian: en fotgjenger
pencil: en blyant
peninsula: en halvøy
pension: en pensjon
people: folk
person: en person
pessimist: en pessimist
pharmacy: et apotek
philanthropist: en filantrop
phone: en telefon
photo: et bilde
piano: et piano
picnic: en piknik
pie: en pai
piece: et stykke
pigeon: en due
pill: en tablett
pine-tree: en furu
pineapple: en ananas
pizza: en pizza
place: et sted
plan: en plan
plane: et fly
planet: en planet
plant: en plante
plastic: en plast
plate: en tallerken
platform: en perrong
plumber: en rørlegger
plumbing: et røranlegg
population: en befolkning
porch: en veranda
portrait: et portrett
possibility: en mulighet
postcard: et postkort
posterity: en ettertid
pot: en gryte
potato: en potet
precision: en presisjon
preconception: en fordom
predecessor: en forgjenger
presentation: en presentasjon
price: en pris
printer: en skriver
prize: en pris
problem: et problem
procedure: en prosedyre
profession: et yrke
professional-noun: en fagperson
professor: en professor
profit: et overskudd
profitability: en lønnsomhet
progress: en fremgang
project: et prosjekt
proof: et bevis
proposal: et forslag
proposition: et tilbud
publisher: et forlag
pumpkin: et gresskar
puppy: en valp
purpose: et formål
qualm: en betenkelighet
queen: en dronning
question: et spørsmål
radiator: en radiator
rain: et regn
rainbow: en regnbue
raincoat: en regnjakke
reader: en leser
reason: en grunn
reassurance: en trøst
receipt: en kvittering
recipe: en oppskrift
recluse: en eneboer
reconciliation: en forsoning
refrigerator: et kjøleskap
refund: en refusjon
region: en region
remark: en bemerkning
remorse: en anger
removal: en fjerning
rent-noun: en husleie
repair-noun: en reparasjon
report: en rapport
reproach: en bebreidelse
requirement: et krav
research: en forskning
researcher: en forsker
resemblance: en likhet
reservation: en reservasjon
resident: en beboer
resilience: en motstandskraft
resource: en ressurs
restaurant: en restaurant
restoration: en restaurering
restroom: et toalett
result: et resultat
rice: en ris
rift: en splittelse
right-entitlement: en rett
ring: en ring
risk: en risiko
river: en elv
road: en vei
rock: en stein
room: et rom
roommate: en romkamerat
route: en rute
routine: en rutine
rug: et teppe
rule: en regel
rumor: et rykte
runner: en løper
sacrifice: et offer
safety: en sikkerhet
sailor: en sjømann
salad: en salat
salary: en lønn
sale: et salg
salt: et salt
sample: en prøve
sandal: en sandal
sandwich: et smørbrød
sarcasm: en sarkasme
saturday: en lørdag
sauce: en saus
savings: sparepenger
scarf: et skjerf
schedule: en timeplan
scholarship: et stipend
school: en skole
science: en vitenskap
scientist: en forsker
scooter: en scooter
screenplay: et filmmanus
seat: en plass
second-time: et sekund
seed: et frø
seedling: en spire
seller: en selger
seminar: et seminar
sequel: en oppfølger
service-transport: en rute
setback: et tilbakeslag
shame: en skam
share-stock: en aksje
shelf: en hylle
shift: en vakt
ship: et skip
shirt: en skjorte
shoe: en sko
shoelace: en skolisse
shower: en dusj
side: en side
side-effect: en bivirkning
silence: en stillhet
silhouette: en silhuett
simplicity: en enkelhet
situation: en situasjon
sketch: en skisse
sketchbook: en skissebok
sleep-noun: en søvn
slice: en skive
smell-noun: en lukt
smile-noun: et smil
snail: en snegl
snowstorm: en snøstorm
soap: en såpe
soccer: en fotball
sofa: en sofa
soil: en jord
solitude: en ensomhet
solution: en løsning
son: en sønn
song: en sang
sorrow: en sorg
soul: en sjel
soup: en suppe
south: sør
souvenir: en suvenir
species: en art
specimen: et eksemplar
speech: en tale
spelling: en rettskriving
spice: et krydder
spider: en edderkopp
spontaneity: en spontanitet
spoon: en skje
spoonful: en skje
spring: en vår
stain: en flekk
staircase: en trapp
stairs: en trapp
stamina: en utholdenhet
star: en stjerne
state: en tilstand
station: en stasjon
steel: et stål
stew: en gryterett
stomachache: en magesmerte
store: en butikk
storm: en storm
story: en historie
stove: en komfyr
stranger: en fremmed
street: en gate
strength: en styrke
stress: et stress
strong-point: en sterk side
student: en student
studio: et studio
study-noun: en studie
subordinate: en underordnet
subsidy: et tilskudd
subtitle: en undertekst
suburb: en forstad
success: en suksess
sugar: et sukker
suit: en dress
suitcase: en koffert
summer: en sommer
summit: en topp
sunday: en søndag
sunrise: en soloppgang
sunset: en solnedgang
supplier: en leverandør
suspension: en stans
sweater: en genser
synopsis: et sammendrag
table: et bord
tactic: en taktikk
talent: et talent
task: en oppgave
taxi: en taxi
tea: en te
teacher: en lærer
tear: en tåre
technical-drawing: en teknisk tegning
telescope: et teleskop
temptation: en fristelse
tenacity: en iherdighet
tenant: en leietaker
tennis: en tennis
terms: vilkår
terrace: en terrasse
terrain: et terreng
theater: et teater
theory: en teori
thermometer: et termometer
thesis: en avhandling
thief: en tyv
thing: en ting
thirst: en tørst
ticket: en billett
tide: et tidevann
time: en tid
time-occasion: en gang
times-period: tider
timidity: en sjenanse
tomato: en tomat
tone: en tone
top: en topp
tourist: en turist
towel: et håndkle
town: en by
traffic: en trafikk
traffic-light: et trafikklys
train: et tog
tram: en trikk
traveler: en reisende
tree: et tre
trifle: en bagatell
trip: en tur
truck: en lastebil
trust-noun: en tillit
truth: en sannhet
tuesday: en tirsdag
tulip: en tulipan
tunnel: en tunnel
umbrella: en paraply
university: et universitet
use-benefit: en nytte
vaccine: en vaksine
valley: en dal
value: en verdi
van: en varebil
vase: en vase
vegetable: en grønnsak
vegetation: en vegetasjon
ventilation: en ventilasjon
verge: en rand
vicinity: en nærhet
village: en landsby
villager: en landsbyboer
vinegar: en eddik
violet: en fiol
violin: en fiolin
virtuoso: en virtuos
visa: et visum
visit-noun: et besøk
visitor: en besøkende
voice: en stemme
volcano: en vulkan
volunteer: en frivillig
wage: en lønn
wait-noun: en ventetid
waiter: en servitør
walk-noun: en tur
wallet: en lommebok
warning: en advarsel
washing-machine: en vaskemaskin
watch-noun: en klokke
water: et vann
waterfall: en foss
waterfront: en sjøkant
wave: en bølge
way: en måte
way-route: en vei
website: en nettside
wedding: et bryllup
wedding-dress: en brudekjole
weed: et ugress
week: en uke
whale: en hval
wheat: en hvete
wife: en kone
wildflower: en markblomst
wind: en vind
window: et vindu
winner: en vinner
winter: en vinter
woman: en kvinne
wood: et tre
word: et ord
work-noun: et arbeid
worker: en arbeider
workshop: et verksted
world: en verden
wound: et sår
wrist: et håndledd
writer: en forfatter
yacht: en yacht
year: et år
yoga: en yoga
younger-sister: en lillesøster
youth: en ungdom
zoology: en zoologi
able: i stand til
absurd: absurd
accustomed: vant
additional: ytterligere
affordable: rimelig
afraid: redd
aghast: forferdet
allergic: allergisk
alone: alene
ancient: eldgammel
annual: årlig
antique: antikk
apprehensive: engstelig
arduous: strabasiøs
asleep: sovende
astonished: forbløffet
austere: nøktern
averse: uvillig
bad: dårlig
beautiful: vakker
big: stor
black: svart
blue: blå
brave: modig
bright: lys
brown: brun
bureaucratic: byråkratisk
busy: opptatt
callous: hjerteløs
candid: oppriktig
certain: sikker
cheap: billig
chilly: kjølig
clean: ren
clear: klar
close-adj: nær
closed: stengt
coastal: kystnær
cognitive: kognitiv
cold: kald
comfortable: behagelig
conciliatory: forsonlig
conscientious: samvittighetsfull
contemporary: moderne
contractual: kontraktsmessig
convenient: praktisk
convinced: overbevist
correct: riktig
counterproductive: kontraproduktiv
cozy: koselig
credible: troverdig
crowded: overfylt
curious: nysgjerrig
cynical: kynisk
daily: daglig
dangerous: farlig
daunting: skremmende
dear: kjær
delicious: deilig
delighted: henrykt
demanding: krevende
dense: tett
derelict: forfallen
detailed: detaljert
detrimental: skadelig
different: forskjellig
difficult: vanskelig
disparaging: nedsettende
distant: fjern
dry: tørr
durable: holdbar
easy: lett
eccentric: eksentrisk
elaborate: forseggjort
elated: overlykkelig
elderly: eldre
elegant: elegant
embarrassed: flau
eminent: fremragende
empty: tom
energetic: energisk
enormous: enorm
entitled: berettiget
ephemeral: flyktig
ethical: etisk
exhausted: utslitt
exhausting: slitsom
expensive: dyr
experienced: erfaren
extra: ekstra
fake: falsk
familiar: kjent
famous: berømt
fascinating: fascinerende
faulty: defekt
favorite: favoritt
ferocious: olm
financial: økonomisk
fine-acceptable: grei
first: første
fixed: fast
flexible: fleksibel
forgetful: glemsk
forlorn: forlatt
formal: formell
former-first: førstnevnte
formidable: formidabel
free-of-charge: gratis
fresh: fersk
fried: stekt
full: full
furious: rasende
future-adj: fremtidig
generous: sjenerøs
gentle: mild
genuine: ekte
glad: glad
gloomy: nedstemt
good: god
great-degree: stor
green: grønn
haphazard: tilfeldig
happy: glad
harmless: ufarlig
haughty: hovmodig
heavy: tung
heavy-intense: kraftig
helpful: hjelpsom
heroic: heltemodig
high: høy
horrible: fryktelig
hostile: fiendtlig
hot: varm
huge: diger
human: menneskelig
hungry: sulten
icy: iskald
immense: enorm
impeccable: upåklagelig
imperceptible: umerkelig
impossible: umulig
independent: uavhengig
indignant: indignert
inexcusable: utilgivelig
infallible: ufeilbarlig
ingenious: genial
inscrutable: uutgrunnelig
insensitive: taktløs
insightful: innsiktsfull
ironic: ironisk
isolated: isolert
knowledgeable: kunnskapsrik
large: stor
last: siste
last-previous: forrige
lasting: varig
late: forsinket
latter: sistnevnte
lazy: lat
likely: sannsynlig
limitless: ubegrenset
local: lokal
lonely: ensom
long: lang
lost: villfaren
loud: høy
low: lav
ludicrous: latterlig
lyrical: lyrisk
magnanimous: storsinnet
magnificent: praktfull
main: viktigst
married: gift
meager: mager
medieval: middelaldersk
melancholy: vemodig
meteorological: meteorologisk
methodical: metodisk
meticulous: omhyggelig
mild: mild
mistaken: feil
modern: moderne
modest-small: beskjeden
monotonous: ensformig
monthly: månedlig
naive: naiv
narrow: smal
near-adj: nær
necessary: nødvendig
negligible: ubetydelig
new: ny
next: neste
nice: fin
noisy: bråkete
numb: nummen
obliged: forpliktet
offended: fornærmet
old: gammel
only-adj: eneste
optimistic: optimistisk
opulent: overdådig
orange-color: oransje
ornate: utsmykket
outmoded: avleggs
painstaking: møysommelig
paramount: avgjørende
perceptive: skarpsindig
perfect: perfekt
phenomenal: fenomenal
plain: enkel
plausible: plausibel
pleasant: hyggelig
poisonous: giftig
popular: populær
possible: mulig
precious: dyrebar
prestigious: prestisjefylt
profound: dyp
prohibitive: uoverkommelig
prone: utsatt
proud: stolt
public: offentlig
punctual: punktlig
quiet: stille
rare: sjelden
raw: rå
ready: klar
realistic: realistisk
reasonable: rimelig
red: rød
refreshing: forfriskende
regular: regelmessig
reliable: pålitelig
relieved: lettet
remarkable: bemerkelsesverdig
resounding: dundrende
retired: pensjonert
rickety: vaklevoren
right-person: rett
rural: landlig
safe: trygg
salty: salt
same: samme
sarcastic: sarkastisk
satisfied: fornøyd
scared: redd
second: andre
sedentary: stillesittende
sensible: fornuftig
sentimental: sentimental
serious: alvorlig
sharp: skarp
short: kort
sick: syk
small: liten
smooth: jevn
soft: myk
solar: soldrevet
sole: eneste
solitary: enslig
spacious: romslig
spare: ekstra
special: spesiell
spicy: sterk
spontaneous: spontan
steep: bratt
still-motionless: stille
strange: rar
stray: herreløs
stressful: stressende
strict: streng
stringent: streng
structural: strukturell
stuffy: innestengt
suburban: i forstaden
superficial: overfladisk
superfluous: overflødig
surprised: overrasket
tacit: stilltiende
tactful: taktfull
talented: talentfull
tall: høy
technical: teknisk
tedious: kjedelig
third: tredje
thoughtful: omtenksom
timid: sjenert
tiny: bitte liten
tired: trøtt
touched: rørt
tranquil: fredelig
treacherous: lumsk
true: sann
unable: ute av stand til
unaware: uvitende
uncanny: nifs
unemployed: arbeidsledig
unequivocal: utvetydig
unexpected: uventet
unlikely: usannsynlig
unnerving: foruroligende
unusual: uvanlig
upset: lei seg
urban: urban
urgent: presserende
useful: nyttig
useless: ubrukelig
warm: varm
wary: på vakt
wealthy: velstående
well-paid: godt betalt
white: hvit
whole: hel
wild: vill
wise: klok
wooden: av tre
worth: verdt
young: ung
abroad: i utlandet
admittedly: riktignok
again: igjen
ahead: frem
all-the-more: desto mer
almost: nesten
already: allerede
always: alltid
anyway: uansett
at-first: i begynnelsen
at-least: minst
at-that-time: den gangen
away: bort
back: tilbake
barely: så vidt
beforehand: på forhånd
bravely: tappert
by-mistake: ved en feil
calmly: rolig
carefully: forsiktig
clearly: tydelig
completely: helt
confidently: selvsikkert
constantly: stadig
correctly: riktig
desperately: desperat
differently: annerledes
diligently: flittig
earlier: tidligere
early: tidlig
easily: lett
enormously: enormt
entirely: helt
eventually: til slutt
ever: noen gang
everywhere: overalt
exactly: akkurat
far: langt
fiercely: heftig
finally: endelig
first-adv: først
first-time: for første gang
fluently: flytende
for-free: gratis
formerly: før
frankly: ærlig talt
generally: som regel
generously: sjenerøst
gently: varsomt
gladly: gjerne
happily: fornøyd
hard-adv: hardt
hardly: knapt
hardly-ironic: neppe
heavily: kraftig
here: her
high-adv: høyt
hysterically: hysterisk
immediately: straks
in-detail: i detalj
in-person: personlig
incidentally: forresten
indefinitely: på ubestemt tid
inside-adv: inne
instinctively: instinktivt
irrevocably: ugjenkallelig
just: nettopp
last-night: i går kveld
late-adv: sent
later: senere
legally: lovlig
long-ago: for lenge siden
long-time: lenge
loudly: høyt
necessarily: nødvendigvis
nervously: nervøst
never: aldri
nevertheless: likevel
normally: normalt
notoriously: notorisk
now: nå
of-course: selvfølgelig
often: ofte
on-reflection: ved nærmere ettertanke
on-time: i tide
once: én gang
once-formerly: en gang
one-day: en dag
online: på nettet
outdoors: utendørs
outside-adv: ute
overnight: over natten
patiently: tålmodig
perhaps: kanskje
precisely: nøyaktig
probably: sannsynligvis
proudly: stolt
quickly: fort
quietly: stille
quite-possibly: godt mulig
rarely: sjelden
rather: ganske
really: virkelig
reluctantly: motvillig
respectively: henholdsvis
right-direction: til høyre
secretly: i hemmelighet
seldom: sjelden
significantly: betydelig
silently: i stillhet
simply: rett og slett
slightly: litt
slowly: sakte
smugly: selvtilfreds
sometimes: av og til
somewhat: noe
soon: snart
still: fortsatt
substantially: vesentlig
suddenly: plutselig
sufficiently: tilstrekkelig
surreptitiously: i smug
terribly: fryktelig
there: der
today: i dag
together: sammen
tomorrow: i morgen
tonight: i kveld
twice: to ganger
unfortunately: dessverre
unusually: uvanlig
upstairs: ovenpå
usually: vanligvis
warmly: hjertelig
well: godt
wholly: helt
wistfully: lengselsfullt
yesterday: i går
yet: ennå
