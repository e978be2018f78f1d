mia: Mia
ms-novak: fru Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: herr Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Kanada
india: Indien
paris: Paris
tokyo: Tokyo
a-few: några
a-little: lite
about: om
about-to: på väg att
across: tvärs över
after: efter
against: mot
ago: för … sedan
all: alla
along: längs
also: också
although: trots att
among: bland
and: och
any: någon
anyone: någon
anything: något
anything-but: allt annat än
around: runt
as: som
as-if: som om
as-long-as: så länge
as-soon-as: så fort
at: vid
because: eftersom
because-of: på grund av
before: före
behind: bakom
between: mellan
both: både
but: men
but-rather: utan
by: av
congratulations: grattis
despite: trots
down: ner
during: under
each-other: varandra
eight: åtta
either: antingen
enough: tillräckligt
even: till och med
even-if: även om
every: varje
everyone: alla
everything: allt
excuse-me: ursäkta
far-from: långt ifrån
few: få
five: fem
for: för
for-duration: i
forty: fyrtio
four: fyra
from: från
he: han
her: hennes
his: hans
how: hur
how-long: hur länge
how-many: hur många
how-much: hur mycket
however: dock
i: jag
if: om
in: i
in-accordance-with: i enlighet med
in-case: ifall
in-front: framför
in-terms-of: i fråga om
in-view-of: med hänsyn till
instead-of: i stället för
into: in i
it: det
its: dess
judging-by: att döma av
just-as: precis som
least: minst
less: mindre
let-alone: än mindre
like-similar: som
little-amount: lite
many: många
million: en miljon
more: mer
most: mest
much: mycket
my: min
near: nära
neither: varken
next-to: bredvid
nine: nio
no: nej
no-matter: oavsett
no-sooner: knappt
nobody: ingen
none: ingen
nor: eller
not: inte
nothing: ingenting
oclock: klockan
of: av
on: på
on-condition-that: på villkor att
one: en
one-general: man
only: bara
or: eller
other: annan
otherwise: annars
our: vår
out: ut
outside-of: utanför
over: över
owing-to: till följd av
own: egen
please: tack
plenty: gott om
provided-that: förutsatt att
self: själv
several: flera
she: hon
since: sedan
six: sex
so: så
so-degree: så
so-that: för att
some: några
someone: någon
something: något
sorry: förlåt
such: sådan
ten: tio
than: än
thank-you: tack
that: den där
that-clause: att
their: deras
then: sedan
they: de
thirty: trettio
this: den här
three: tre
through: genom
throughout: under hela
thus: så
to: till
too: för
toward: mot
twelve: tolv
twenty: tjugo
two: två
under: under
unless: om inte
until: tills
up: upp
very: mycket
we: vi
what: vad
whatever: vad … än
when: när
when-link: när
where: var
where-from: varifrån
where-link: där
where-to: vart
whereas: medan
wherever: vart … än
whether: om
which: vilken
whichever: vilken … än
while: medan
who: vem
whoever: vem … än
whose: vems
whose-link: vars
why: varför
with: med
with-all-due-respect: med all respekt
with-regard-to: angående
within: inom
without: utan
yes: ja
you: du
you-plural: ni
your: din
abhor: avsky
accept: acceptera
accrue: tillkomma
act: agera
add: tillsätta
adhere: följa
admire: beundra
admit: erkänna
adore: älska
affect: påverka
afford: ha råd med
agree-consent: gå med på
alleviate: lindra
allot: avsätta
analyze: analysera
announce: meddela
answer: svara
apologize: be om ursäkt
appear: dyka upp
appreciate: uppskatta
argue: gräla
arise: uppstå
arrest: gripa
arrive: komma fram
ask: fråga
ask-for: be om
ask-request: be
attack: attackera
attend: närvara
attract: locka
automate: automatisera
avoid: undvika
babysit: sitta barnvakt
bake: baka
bark: skälla
be: vara
become: bli
beg: bönfalla
begin: börja
believe: tro
belong: tillhöra
bequeath: testamentera
blame: skylla på
blow: blåsa
boil: koka
book-verb: boka
borrow: låna
break-down: gå sönder
break-intransitive: gå av
bring: ta med
brood: grubbla
build: bygga
burn: bränna
burn-intransitive: bli bränd
buy: köpa
call: ringa
call-name: kalla
calm-verb: lugna
can: kunna
cancel: ställa in
carry: bära
catch: fånga
catch-fire: fatta eld
catch-transport: hinna med
cause: orsaka
celebrate: fira
change: ändra
change-intransitive: ändras
change-mind: ändra sig
charge-battery: ladda
cheat-swindle: lura
check: kontrollera
chew: tugga
choose: välja
chop: hacka
clap: applådera
clean-verb: städa
clear-disperse: lätta
climb: klättra
close: stänga
clutch: hålla hårt i
collaborate: samarbeta
collect: samla
collide: krocka
come: komma
commute: pendla
compare: jämföra
complain: klaga
complicate: försvåra
comply: följa
concede: medge
concentrate: koncentrera sig
conclude: dra slutsatsen
condone: tolerera
confess: erkänna
confide: anförtro sig
confirm: bekräfta
confuse-mix-up: blanda ihop
consider: överväga
consider-regard: anse
consult: rådfråga
contain: innehålla
continue: fortsätta
cook: laga mat
cooperate: samarbeta
cost: kosta
cough: hosta
crawl: krypa
create: skapa
creep: smyga
criticize: kritisera
cross: korsa
cry: gråta
cut: skära
damage-verb: skada
dance: dansa
daydream: dagdrömma
deceive: lura
decide: bestämma sig
decline: tacka nej
decorate: dekorera
deliver: leverera
demand: kräva
demolish: riva
depend: bero
deprive: beröva
descend: komma ner
describe: beskriva
design-verb: konstruera
destroy: förstöra
die: dö
diminish: minska
dine: äta middag
disappear: försvinna
discover: upptäcka
discuss: diskutera
disperse: skingras
do: göra
donate: skänka
draw: rita
drink: dricka
drive: köra
drown: drunkna
dye: färga
eat: äta
ebb: dra sig tillbaka
echo-verb: eka
edit: redigera
emulate: ta efter
end-verb: sluta
enter: gå in
estimate: beräkna
evoke: väcka
exaggerate: överdriva
examine: undersöka
excuse-verb: ursäkta
exist: finnas
exit: gå ut
expect: vänta
expire: gå ut
explain: förklara
express: uttrycka
fabricate: hitta på
fail: misslyckas
fail-to: underlåta
fall: ramla
fall-asleep: somna
fear-verb: befara
feed: mata
feel: känna
feign: låtsas
fight: kämpa
finance-verb: finansiera
find: hitta
finish: slutföra
finish-rank: placera sig
fish-verb: fiska
fit: passa
fix: laga
flatter: smickra
flicker: flimra
flourish: frodas
fluctuate: svänga
fly: flyga
follow: följa
follow-advice: följa
follow-logically: följa
forfeit: förlora
forget: glömma
forgive: förlåta
formulate: formulera
frown: rynka pannan
fry: steka
fulfill: fullgöra
gasp: flämta
gather: samlas
gaze: betrakta
get: få
giggle: fnissa
give: ge
gnaw: gnaga
go: gå
go-out: gå ut
go-shopping: gå och handla
grab: ta tag i
grow: växa
grow-up: växa upp
grumble: muttra
haggle: pruta
hand-out: dela ut
hand-verb: räcka
hang: hänga
happen: hända
harm-verb: skada
hate: hata
have: ha
hear: höra
help: hjälpa
herald: förebåda
hesitate: tveka
hinder: hindra
hire: anställa
hit: slå
hold: hålla
hold-event: hålla
honk: tuta
huddle: kura
hug: krama
hunt: jaga
hurt-injure: skada
identify: identifiera
ignore: ignorera
include: inkludera
influence-verb: påverka
inherit: ärva
insist: insistera
inspire: inspirera
interrupt: avbryta
interview-verb: intervjua
invite: bjuda
iron-verb: stryka
itch: klia
keep: behålla
keep-store: förvara
kiss: kyssa
knit: sticka
know: veta
know-person: känna
lack: sakna
lament: sörja
land-verb: landa
last-verb: pågå
laugh: skratta
lead-to: leda
learn: lära sig
leave: lämna
leave-behind: lämna
leave-in-state: lämna
lend: låna ut
let: låta
lie: ligga
like: gilla
listen: lyssna
live: bo
lock: låsa
look: titta
look-for: leta efter
look-seem: se ut
lose: förlora
lose-game: förlora
love: älska
maintain: sköta
make: göra
manage: lyckas
march-verb: marschera
may: kunna
may-allowed: få
mean: betyda
measure: mäta
mediate: medla
meet: träffa
meet-satisfy: uppfylla
melt: smälta
mention: nämna
misplace: slarva bort
miss: missa
miss-event: missa
misunderstand: missförstå
move: röra sig
multiply: mångdubblas
must: måste
must-deduction: måste
need: behöva
neglect: försumma
nod: nicka
notice: märka
obey: lyda
offend: såra
offer: erbjuda
open: öppna
order: beställa
outweigh: uppväga
overestimate: överskatta
oversee: övervaka
own-verb: äga
pack: packa
paint: måla
pass: passera
pass-exam: klara
pay: betala
peel: skala
perch: sitta
pin-verb: fästa
plan-verb: planera
play: spela
play-music: spela
plummet: rasa
plunge: kasta sig
portray: föreställa
postpone: skjuta upp
pounce: kasta sig
pound-beat: bulta
practice-verb: öva
praise: berömma
prefer: föredra
prepare: förbereda
press: trycka
print: trycka
prolong: förlänga
promise: lova
pronounce: uttala
protect: skydda
prove: bevisa
provoke: utlösa
publish: publicera
pull: dra
push: knuffa
put: lägga
rain-verb: regna
raise: höja
raise-question: väcka
reach: nå
read: läsa
realize: inse
reassure: lugna
rebuild: återuppbygga
rebuke: tillrättavisa
receive: få
recognize: känna igen
recommend: rekommendera
reduce: minska
refund-verb: återbetala
refuse: vägra
register: anmäla sig
regret: beklaga
reject: förkasta
relax: koppla av
rely: vara beroende
remain: förbli
remember: minnas
reminisce: prata minnen
remove: ta bort
renew: förnya
renovate: renovera
rent-verb: hyra
repair: laga
repay: återbetala
reply: svara
report-verb: uppge
require: kräva
rescue: rädda
resent: ta illa upp
resign: säga upp sig
respect-verb: respektera
respond: bemöta
return: komma tillbaka
revise: revidera
ring-verb: ringa
rise: stiga
rub: gnugga
ruin: förstöra
rumble: dundra
run: springa
run-away: springa iväg
rush-in: rusa in
rustle: prassla
sacrifice-verb: offra
sail: segla
save: rädda
save-economize: spara
save-money: spara
say: säga
scrutinize: granska
search: leta
search-through: leta igenom
see: se
seem: verka
sell: sälja
send: skicka
serve: servera
set-clock: ställa
share: dela
shave: raka sig
shimmer: skimra
should: borde
shout: ropa
show: visa
shrink: krympa
sigh: sucka
sign: skriva under
sing: sjunga
singe: sveda
sink-verb: sjunka
sit: sitta
sit-down: sätta sig
skew: snedvrida
sleep: sova
smell: lukta
smile: le
snore: snarka
solve: lösa
sound-verb: låta
speak: tala
speculate: spekulera
spend: spendera
spend-time: tillbringa
sprout: gro
squander: slösa bort
stand: stå
stand-up: resa sig
stare: stirra
start: börja
stay: stanna
steal: stjäla
step-verb: trampa
stipulate: föreskriva
stir: röra
stop: stanna
stop-doing: sluta
study: studera
submit: lämna in
subsidize: subventionera
substantiate: styrka
succeed: lyckas
succumb: ge efter
suffer: lida
suffice: räcka
suggest: föreslå
support: stödja
survive: överleva
suspect: misstänka
swap: byta
sweep: sopa
swim: simma
take: ta
take-medicine: ta
take-out: ta fram
take-part: delta
take-somewhere: ta med
take-time: ta
take-transport: ta
talk: prata
taste-verb: smaka
teach: lära
teem: vimla
tell: berätta
tell-instruct: säga åt
tend: tendera
test-verb: pröva
thank: tacka
think: tänka
throw: kasta
tidy-verb: städa
tie: knyta
touch: röra
translate: översätta
travel: resa
treat-medically: behandla
trust: lita på
try: försöka
try-on: prova
turn: svänga
turn-back: vända om
turn-off: släcka
turn-out: visa sig
underestimate: underskatta
understand: förstå
unpack: packa upp
unplug: koppla ur
unravel: lösa
update: uppdatera
use: använda
value-verb: uppskatta
vanish: försvinna
vindicate: ge rätt
visit: besöka
wait: vänta
wake-up: vakna
walk: gå
want: vilja
warn: varna
wash: tvätta
waste: slösa
watch: titta på
weaken: försvaga
wear: ha på sig
whisper: viska
win: vinna
wish: önska
withdraw: dra sig ur
wonder: undra
work: jobba
work-function: fungera
worry: oroa sig
worry-someone: oroa
write: skriva
yawn: gäspa
ability: en förmåga
accident: en olycka
accountant: en revisor
accuracy: (en) noggrannhet
address: en adress
admirer: en beundrare
advantage: en fördel
advertising: (en) reklam
advice: ett råd
afternoon: en eftermiddag
agility: (en) smidighet
agreement: ett avtal
airline: ett flygbolag
airport: en flygplats
alarm-clock: en väckarklocka
amateur: en amatör
amazement: (en) häpnad
amount: en mängd
animal: ett djur
ankle: en fotled
annex: ett annex
anniversary: en årsdag
anonymity: (en) anonymitet
answer-noun: ett svar
anthology: en antologi
anthropology: (en) antropologi
apartment: en lägenhet
apology: en ursäkt
applause: en applåd
apple: ett äpple
appliance: en apparat
applicant: en sökande
application: en ansökan
appointment: en tid
apprentice: en lärling
apprenticeship: en lärlingstid
april: april
aptitude: en fallenhet
architect: en arkitekt
architecture: (en) arkitektur
area: ett område
argument-quarrel: ett gräl
armchair: en fåtölj
army: en armé
article: en artikel
artifact: ett föremål
artist: en konstnär
assistant: en assistent
attention: (en) uppmärksamhet
audience: en publik
authenticity: (en) äkthet
author: en författare
back-body: en rygg
backpack: en ryggsäck
backup: en säkerhetskopia
bag: en väska
baker: en bagare
bakery: ett bageri
balcony: en balkong
bank: en bank
banker: en bankir
basement: en källare
basket: en korg
bathroom: ett badrum
beach: en strand
beard: ett skägg
bed: en säng
bedroom: ett sovrum
bee: ett bi
beginner: en nybörjare
beginning: en början
behavior: ett beteende
bell: en klocka
belongings: tillhörigheter
bench: en bänk
beneficiary: en arvinge
bestseller: en bästsäljare
bicycle: en cykel
bill: en räkning
biodiversity: (en) biologisk mångfald
biology: (en) biologi
birthday: en födelsedag
blanket: en filt
blister: ett skavsår
boat: en båt
body: en kropp
bone: ett ben
book: en bok
booking: en bokning
border: en gräns
boss: en chef
bottle: en flaska
bottom: en botten
bouquet: en bukett
bowl: en skål
box: en låda
bracelet: ett armband
branch: en gren
bread: ett bröd
breakfast: en frukost
brevity: (en) korthet
bribe: en muta
bridge: en bro
brochure: en broschyr
budget: en budget
building: en byggnad
burglar: en inbrottstjuv
bus: en buss
butter: (ett) smör
button: en knapp
buyer: en köpare
cabbage: (en) kål
cable: en kabel
cafe: ett kafé
cake: en tårta
calamity: en katastrof
calculation: en beräkning
campaign: en kampanj
candidate: en kandidat
candle: ett ljus
canoe: en kanot
car: en bil
carpenter: en snickare
carrot: en morot
case: ett fall
castle: ett slott
cat: en katt
cave: en grotta
ceiling: ett tak
celebrity: en kändis
cellar: en källare
cello: en cello
century: ett århundrade
chair: en stol
change-noun: en förändring
chapter: ett kapitel
character-story: en romanfigur
cheese: en ost
cherry: ett körsbär
chess: (ett) schack
child: ett barn
chimney: en skorsten
chocolate: (en) choklad
circle: en cirkel
claim-noun: ett påstående
classroom: ett klassrum
client: en kund
climate: ett klimat
clinic: en klinik
clock: en klocka
closet: en garderob
closing-time: stängningsdags
coal: (ett) kol
coast: en kust
coat: en rock
coffee: (ett) kaffe
cold-noun: (en) köld
collaboration: ett samarbete
collapse-noun: en kollaps
colleague: en kollega
collection: en samling
color: en färg
commodity: en handelsvara
communication: en kommunikation
community: ett samhälle
companionship: ett sällskap
company: ett företag
compensation: en ersättning
competition: en tävling
complaint: ett klagomål
concern: en angelägenhet
concert: en konsert
conductor: en dirigent
conference: en konferens
conference-room: ett konferensrum
confidence: (ett) självförtroende
conjecture: en gissning
consternation: (en) bestörtning
constraint: en begränsning
consultation: ett samråd
contest: en tävling
contract: ett kontrakt
contractor: en entreprenör
cook-noun: en kock
cookie: en kaka
cooking: (en) matlagning
copy: en kopia
copy-imitation: en kopia
corner: ett hörn
corporation: ett bolag
correlation: ett samband
cost-noun: en kostnad
cottage: en stuga
counsel: ett råd
country: ett land
countryside: en landsbygd
course-direction: en riktning
criterion: ett kriterium
critic: en kritiker
criticism: (en) kritik
crowd: en folkmassa
crumb: en smula
cup: en kopp
curator: en intendent
current-water: en ström
curtain: en gardin
customer: en kund
cyclist: en cyklist
damage: en skada
data: data
date: ett datum
daughter: en dotter
dawn: en gryning
day: en dag
daytime: en dag
debt: en skuld
decade: ett årtionde
deceit: ett svek
decision: ett beslut
degree: en grad
delay: en försening
delivery: en leverans
demolition: en rivning
dentist: en tandläkare
deposit: en handpenning
derision: (ett) hån
desert: en öken
design: en design
desire: en önskan
desk: ett skrivbord
dessert: en efterrätt
diagram: ett diagram
difference: en skillnad
dinner: en middag
diploma: ett examensbevis
director: en direktör
discount: en rabatt
discovery: en upptäckt
dishes: (en) disk
dismay: (en) förfäran
dispute: en tvist
doctor: en läkare
document: ett dokument
dog: en hund
doll: en docka
door: en dörr
doubt-noun: ett tvivel
draft: ett utkast
drawback: en nackdel
drawing: en teckning
dress: en klänning
driver: en förare
drought: en torka
drudgery: (ett) slit
duty: en skyldighet
eagle: en örn
ear: ett öra
economy: en ekonomi
editor: en redaktör
egg: ett ägg
electricity: (en) el
elephant: en elefant
elevator: en hiss
embassy: en ambassad
employee: en anställd
employer: en arbetsgivare
end: ett slut
ending: ett slut
energy: en energi
engine: en motor
engineer: en ingenjör
english: engelska
entrance: en ingång
envelope: ett kuvert
environment: en miljö
equipment: en utrustning
evening: en kväll
evidence: ett bevis
exam: en tenta
exhibition: en utställning
experience: en erfarenhet
experiment: ett experiment
expert: en expert
explanation: en förklaring
explosion: en explosion
extent: en utsträckning
extinction: en utrotning
eye: ett öga
fabric: ett tyg
face: ett ansikte
fact: ett faktum
factory: en fabrik
fame: (en) berömmelse
family: en familj
farm: en bondgård
father: en pappa
fatigue: (en) trötthet
fear: en rädsla
fence: ett staket
ferry: en färja
festival: en festival
fever: (en) feber
field: en åker
figure-number: en siffra
figure-person: en gestalt
final-match: en final
finger: ett finger
fire-blaze: en brand
firefighter: en brandman
fireplace: en öppen spis
fish: en fisk
flattery: (ett) smicker
flavor: en smak
flaw: en brist
flight: ett flyg
flood: en översvämning
flower: en blomma
flute: en flöjt
fog: en dimma
food: (en) mat
food-additive: en livsmedelstillsats
foot: en fot
forecast: en prognos
fossil: ett fossil
fountain: en fontän
friday: en fredag
fridge: ett kylskåp
friend: en vän
friendship: en vänskap
fruit: en frukt
frustration: en frustration
frying-pan: en stekpanna
furniture: möbler
future: en framtid
gale: en storm
gallery: ett galleri
garage: ett garage
garden: en trädgård
gardener: en trädgårdsmästare
garlic: (en) vitlök
gate: en grind
gem: en ädelsten
genius: ett geni
gift: en present
glasses: glasögon
glove: en handske
goalkeeper: en målvakt
goods: varor
goose: en gås
gourmet: en finsmakare
graduation: en examen
grass: (ett) gräs
grievance: ett missnöje
guest: en gäst
guidebook: en guidebok
guitar: en gitarr
gym: ett gym
habit: en vana
hand: en hand
happiness: (en) lycka
harbor: en hamn
hat: en mössa
head: ett huvud
headline: en rubrik
heart: ett hjärta
heating: (en) värme
hedge: en häck
helicopter: en helikopter
helmet: en hjälm
help-noun: (en) hjälp
hero: en hjälte
hero-brave: en hjälte
heroine: en hjältinna
highway: en motorväg
hill: en kulle
holiday: en helgdag
home: ett hem
honey: (en) honung
hospital: ett sjukhus
hostel: ett vandrarhem
hotel: ett hotell
hour: en timme
house: ett hus
hunger: (en) hunger
husband: en man
hypothesis: en hypotes
ice: (en) is
ice-cream: en glass
idea: en idé
idiosyncrasy: en egenhet
illness: en sjukdom
income: en inkomst
infection: en infektion
ingredient: en ingrediens
inheritance: ett arv
injustice: en orättvisa
insect: en insekt
inside: en insida
inspection: en inspektion
instrument: ett instrument
insurance: en försäkring
intention: en avsikt
interest-money: en ränta
intermediary: en mellanhand
intuition: en intuition
investigation: en utredning
investor: en investerare
invoice: en faktura
iron: (ett) järn
island: en ö
itinerary: en resrutt
jacket: en kavaj
jam: (en) sylt
jargon: en jargong
jazz: (en) jazz
job: ett jobb
job-interview: en intervju
journalism: (en) journalistik
journalist: en journalist
journey: en resa
joy: (en) glädje
judge-contest: en domare
judgment: ett omdöme
juice: en juice
key: en nyckel
kind: en sort
kitchen: ett kök
kitten: en kattunge
knack: en fallenhet
knife: en kniv
laboratory: ett laboratorium
lack-noun: en brist
ladder: en stege
lake: en sjö
landlady: en hyresvärdinna
landlord: en hyresvärd
language: ett språk
lap: ett knä
laptop: en dator
lawyer: en advokat
leak-noun: en läcka
lease: ett hyreskontrakt
lecture: en föreläsning
lesson: en lektion
letter: ett brev
lettuce: en sallad
library: ett bibliotek
life: ett liv
light: ett ljus
light-lamp: en lampa
lighting: en belysning
likelihood: en sannolikhet
list: en lista
loan: ett lån
logo: en logotyp
loss: en förlust
luck: (en) tur
luggage: (ett) bagage
malfunction: ett fel
malice: (en) illvilja
man: en man
manager: en chef
manufacturer: en tillverkare
manuscript: ett manus
map: en karta
marathon: ett maratonlopp
mark: ett märke
market: en marknad
marriage: ett äktenskap
masterpiece: ett mästerverk
material: ett material
matter: en sak
meadow: en äng
meal: en måltid
meaning: en innebörd
meat: (ett) kött
mechanic: en mekaniker
mechanism: en mekanism
medal: en medalj
medication: ett läkemedel
medicine: en medicin
meeting: ett möte
melody: en melodi
memory: ett minne
memory-recollection: ett minne
menu: en meny
merger: en fusion
merit: en förtjänst
message: ett meddelande
method: en metod
methodology: en metodik
microscope: ett mikroskop
middle: en mitt
midnight: midnatt
milk: (en) mjölk
mill: en kvarn
millionaire: en miljonär
mind: ett sinne
minute: en minut
mirror: en spegel
mistake: ett misstag
misunderstanding: ett missförstånd
mixture: en blandning
model-original: en förebild
moment: ett ögonblick
monday: en måndag
money: pengar
month: en månad
moonlight: (ett) månsken
morning: en morgon
mother: en mamma
motorcycle: en motorcykel
mountain: ett berg
mountaineer: en bergsklättrare
mouse: en mus
mouth: en mun
movie: en film
museum: ett museum
mushroom: en svamp
music: (en) musik
musical-instrument: ett instrument
mystery: ett mysterium
name: ett namn
nap: en tupplur
necessity: en nödvändighet
necklace: ett halsband
neighbor: en granne
neighborhood: ett kvarter
news: en nyhet
newspaper: en tidning
night: en natt
noise: ett ljud
noon: klockan tolv
north: norr
nose: en näsa
nostalgia: (en) nostalgi
note: en lapp
novel: en roman
number: ett nummer
nurse: en sjuksköterska
object: ett föremål
obligation: en förpliktelse
ocean: ett hav
offer-noun: ett erbjudande
office: ett kontor
old-age: en ålderdom
older-brother: en storebror
olive: en oliv
onion: en lök
opinion: en åsikt
optimist: en optimist
option: ett alternativ
orchard: en fruktträdgård
orchestra: en orkester
origin: ett ursprung
outcome: ett resultat
outset: en början
outside: en utsida
owl: en uggla
package: ett paket
page: en sida
pain: en smärta
painting: en målning
pan: en stekpanna
pancake: en pannkaka
panorama: ett panorama
parasite: en parasit
parent: en förälder
park: en park
parrot: en papegoja
part: en del
participant: en deltagare
party: en fest
party-contract: en part
passenger: en passagerare
passport: ett pass
past-noun: det förflutna
pasta: (en) pasta
path: en stig
patience: (ett) tålamod
patient: en patient
payment: en betalning
peach: en persika
peanut: en jordnöt
pear: ett päron
peasant: en bonde
pedestrian: en fotgängare
pencil: en penna
peninsula: en halvö
pension: en pension
people: människor
person: en person
pessimist: en pessimist
pharmacy: ett apotek
philanthropist: en filantrop
phone: en telefon
photo: ett foto
piano: ett piano
picnic: en picknick
pie: en paj
piece: en bit
pigeon: en duva
pill: en tablett
pine-tree: en tall
pineapple: en ananas
pizza: en pizza
place: ett ställe
plan: en plan
plane: ett flygplan
planet: en planet
plant: en växt
plastic: (en) plast
plate: en tallrik
platform: en perrong
plumber: en rörmokare
plumbing: vattenledningar
population: en befolkning
porch: en veranda
portrait: ett porträtt
possibility: en möjlighet
postcard: ett vykort
posterity: en eftervärld
pot: en kastrull
potato: en potatis
precision: (en) precision
preconception: en förutfattad mening
predecessor: en företrädare
presentation: en presentation
price: ett pris
printer: en skrivare
prize: ett pris
problem: ett problem
procedure: en rutin
profession: ett yrke
professional-noun: ett proffs
professor: en professor
profit: en vinst
profitability: (en) lönsamhet
progress: ett framsteg
project: ett projekt
proof: ett bevis
proposal: ett förslag
proposition: ett erbjudande
publisher: ett förlag
pumpkin: en pumpa
puppy: en valp
purpose: ett syfte
qualm: en betänklighet
queen: en drottning
question: en fråga
radiator: ett element
rain: ett regn
rainbow: en regnbåge
raincoat: en regnjacka
reader: en läsare
reason: en orsak
reassurance: (en) trygghet
receipt: ett kvitto
recipe: ett recept
recluse: en enstöring
reconciliation: en försoning
refrigerator: ett kylskåp
refund: en återbetalning
region: en region
remark: en kommentar
remorse: (en) ånger
removal: ett avlägsnande
rent-noun: en hyra
repair-noun: en reparation
report: en rapport
reproach: en förebråelse
requirement: ett krav
research: (en) forskning
researcher: en forskare
resemblance: en likhet
reservation: en bokning
resident: en invånare
resilience: (en) motståndskraft
resource: en resurs
restaurant: en restaurang
restoration: en restaurering
restroom: en toalett
result: ett resultat
rice: (ett) ris
rift: en brytning
right-entitlement: en rätt
ring: en ring
risk: en risk
river: en flod
road: en väg
rock: en sten
room: ett rum
roommate: en rumskompis
route: en väg
routine: en rutin
rug: en matta
rule: en regel
rumor: ett rykte
runner: en löpare
sacrifice: en uppoffring
safety: en säkerhet
sailor: en sjöman
salad: en sallad
salary: en lön
sale: en försäljning
salt: (ett) salt
sample: ett prov
sandal: en sandal
sandwich: en smörgås
sarcasm: en sarkasm
saturday: en lördag
sauce: en sås
savings: besparingar
scarf: en halsduk
schedule: ett schema
scholarship: ett stipendium
school: en skola
science: en naturvetenskap
scientist: en forskare
scooter: en moped
screenplay: ett manus
seat: en plats
second-time: en sekund
seed: ett frö
seedling: en planta
seller: en säljare
seminar: ett seminarium
sequel: en uppföljare
service-transport: en förbindelse
setback: ett bakslag
shame: en skam
share-stock: en aktie
shelf: en hylla
shift: ett skift
ship: ett fartyg
shirt: en skjorta
shoe: en sko
shoelace: ett skosnöre
shower: en dusch
side: en sida
side-effect: en biverkning
silence: en tystnad
silhouette: en silhuett
simplicity: (en) enkelhet
situation: en situation
sketch: en skiss
sketchbook: ett skissblock
sleep-noun: (en) sömn
slice: en skiva
smell-noun: en doft
smile-noun: ett leende
snail: en snigel
snowstorm: en snöstorm
soap: en tvål
soccer: (en) fotboll
sofa: en soffa
soil: (en) jord
solitude: (en) ensamhet
solution: en lösning
son: en son
song: en låt
sorrow: en sorg
soul: en själ
soup: en soppa
south: söder
souvenir: en souvenir
species: en art
specimen: ett prov
speech: ett tal
spelling: en stavning
spice: en krydda
spider: en spindel
spontaneity: (en) spontanitet
spoon: en sked
spoonful: en sked
spring: en vår
stain: en fläck
staircase: en trappa
stairs: en trappa
stamina: (en) uthållighet
star: en stjärna
state: ett tillstånd
station: en station
steel: (ett) stål
stew: en gryta
stomachache: (ett) magont
store: en affär
storm: en storm
story: en berättelse
stove: en spis
stranger: en främling
street: en gata
strength: en styrka
stress: (en) stress
strong-point: en styrka
student: en student
studio: en ateljé
study-noun: en studie
subordinate: en underordnad
subsidy: ett bidrag
subtitle: en undertext
suburb: en förort
success: en framgång
sugar: (ett) socker
suit: en kostym
suitcase: en resväska
summer: en sommar
summit: en topp
sunday: en söndag
sunrise: en soluppgång
sunset: en solnedgång
supplier: en leverantör
suspension: ett avbrott
sweater: en tröja
synopsis: en sammanfattning
table: ett bord
tactic: en taktik
talent: en talang
task: en uppgift
taxi: en taxi
tea: (ett) te
teacher: en lärare
tear: en tår
technical-drawing: en ritning
telescope: ett teleskop
temptation: en frestelse
tenacity: (en) uthållighet
tenant: en hyresgäst
tennis: (en) tennis
terms: villkor
terrace: en terrass
terrain: en terräng
theater: en teater
theory: en teori
thermometer: en termometer
thesis: en uppsats
thief: en tjuv
thing: en sak
thirst: (en) törst
ticket: en biljett
tide: ett tidvatten
time: en tid
time-occasion: en gång
times-period: tider
timidity: (en) blyghet
tomato: en tomat
tone: en ton
top: en topp
tourist: en turist
towel: en handduk
town: en stad
traffic: (en) trafik
traffic-light: ett trafikljus
train: ett tåg
tram: en spårvagn
traveler: en resenär
tree: ett träd
trifle: en bagatell
trip: en resa
truck: en lastbil
trust-noun: ett förtroende
truth: en sanning
tuesday: en tisdag
tulip: en tulpan
tunnel: en tunnel
umbrella: ett paraply
university: ett universitet
use-benefit: (en) nytta
vaccine: ett vaccin
valley: en dal
value: ett värde
van: en skåpbil
vase: en vas
vegetable: en grönsak
vegetation: (en) växtlighet
ventilation: (en) ventilation
verge: en gräns
vicinity: en närhet
village: en by
villager: en bybo
vinegar: (en) vinäger
violet: en viol
violin: en fiol
virtuoso: en virtuos
visa: ett visum
visit-noun: ett besök
visitor: en besökare
voice: en röst
volcano: en vulkan
volunteer: en volontär
wage: en lön
wait-noun: en väntan
waiter: en servitör
walk-noun: en promenad
wallet: en plånbok
warning: en varning
washing-machine: en tvättmaskin
watch-noun: en klocka
water: (ett) vatten
waterfall: ett vattenfall
waterfront: en strand
wave: en våg
way: ett sätt
way-route: en väg
website: en webbplats
wedding: ett bröllop
wedding-dress: en brudklänning
weed: ett ogräs
week: en vecka
whale: en val
wheat: (ett) vete
wife: en fru
wildflower: en vild blomma
wind: en vind
window: ett fönster
winner: en vinnare
winter: en vinter
woman: en kvinna
wood: (ett) trä
word: ett ord
work-noun: ett arbete
worker: en arbetare
workshop: en verkstad
world: en värld
wound: ett sår
wrist: en handled
writer: en författare
yacht: en segelbåt
year: ett år
yoga: (en) yoga
younger-sister: en lillasyster
youth: en ungdom
zoology: (en) zoologi
able: kapabel
absurd: absurd
accustomed: van
additional: ytterligare
affordable: prisvärd
afraid: rädd
aghast: förfärad
allergic: allergisk
alone: ensam
ancient: urgammal
annual: årlig
antique: antik
apprehensive: ängslig
arduous: strapatsrik
asleep: sovande
astonished: häpen
austere: stram
averse: avvisande
bad: dålig
beautiful: vacker
big: stor
black: svart
blue: blå
brave: modig
bright: ljus
brown: brun
bureaucratic: byråkratisk
busy: upptagen
callous: hjärtlös
candid: uppriktig
certain: säker
cheap: billig
chilly: kylig
clean: ren
clear: tydlig
close-adj: nära
closed: stängd
coastal: kustnära
cognitive: kognitiv
cold: kall
comfortable: bekväm
conciliatory: försonlig
conscientious: samvetsgrann
contemporary: samtida
contractual: avtalsenlig
convenient: lämplig
convinced: övertygad
correct: riktig
counterproductive: kontraproduktiv
cozy: mysig
credible: trovärdig
crowded: fullsatt
curious: nyfiken
cynical: cynisk
daily: daglig
dangerous: farlig
daunting: avskräckande
dear: kär
delicious: jättegod
delighted: förtjust
demanding: krävande
dense: tät
derelict: förfallen
detailed: detaljerad
detrimental: skadlig
different: olik
difficult: svår
disparaging: nedlåtande
distant: avlägsen
dry: torr
durable: hållbar
easy: lätt
eccentric: excentrisk
elaborate: genomarbetad
elated: överlycklig
elderly: äldre
elegant: elegant
embarrassed: generad
eminent: framstående
empty: tom
energetic: energisk
enormous: enorm
entitled: berättigad
ephemeral: flyktig
ethical: etisk
exhausted: utmattad
exhausting: ansträngande
expensive: dyr
experienced: erfaren
extra: extra
fake: oäkta
familiar: välbekant
famous: känd
fascinating: fascinerande
faulty: trasig
favorite: favorit
ferocious: ilsken
financial: ekonomisk
fine-acceptable: bra
first: första
fixed: fast
flexible: flexibel
forgetful: glömsk
forlorn: övergiven
formal: formell
former-first: förra
formidable: imponerande
free-of-charge: gratis
fresh: färsk
fried: stekt
full: full
furious: rasande
future-adj: framtida
generous: generös
gentle: mild
genuine: äkta
glad: glad
gloomy: dyster
good: bra
great-degree: stor
green: grön
haphazard: planlös
happy: glad
harmless: ofarlig
haughty: högdragen
heavy: tung
heavy-intense: kraftig
helpful: hjälpsam
heroic: hjältemodig
high: hög
horrible: hemsk
hostile: fientlig
hot: het
huge: enorm
human: mänsklig
hungry: hungrig
icy: iskall
immense: oändlig
impeccable: oklanderlig
imperceptible: omärklig
impossible: omöjlig
independent: oberoende
indignant: indignerad
inexcusable: oförlåtlig
infallible: ofelbar
ingenious: sinnrik
inscrutable: outgrundlig
insensitive: okänslig
insightful: insiktsfull
ironic: ironisk
isolated: isolerad
knowledgeable: kunnig
large: stor
last: sista
last-previous: förra
lasting: varaktig
late: sen
latter: senare
lazy: lat
likely: trolig
limitless: obegränsad
local: lokal
lonely: ensam
long: lång
lost: vilse
loud: högljudd
low: låg
ludicrous: löjlig
lyrical: lyrisk
magnanimous: storsint
magnificent: fantastisk
main: huvudsaklig
married: gift
meager: mager
medieval: medeltida
melancholy: vemodig
meteorological: meteorologisk
methodical: metodisk
meticulous: noggrann
mild: lindrig
mistaken: felaktig
modern: modern
modest-small: blygsam
monotonous: enformig
monthly: månatlig
naive: naiv
narrow: smal
near-adj: nära
necessary: nödvändig
negligible: försumbar
new: ny
next: nästa
nice: fin
noisy: bullrig
numb: domnad
obliged: skyldig
offended: förnärmad
old: gammal
only-adj: enda
optimistic: optimistisk
opulent: överdådig
orange-color: orange
ornate: sirlig
outmoded: föråldrad
painstaking: mödosam
paramount: avgörande
perceptive: klarsynt
perfect: perfekt
phenomenal: enastående
plain: enkel
plausible: trovärdig
pleasant: trevlig
poisonous: giftig
popular: populär
possible: möjlig
precious: dyrbar
prestigious: ansedd
profound: djup
prohibitive: oöverkomlig
prone: mottaglig
proud: stolt
public: offentlig
punctual: punktlig
quiet: lugn
rare: sällsynt
raw: rå
ready: färdig
realistic: realistisk
reasonable: rimlig
red: röd
refreshing: uppfriskande
regular: regelbunden
reliable: pålitlig
relieved: lättad
remarkable: anmärkningsvärd
resounding: rungande
retired: pensionerad
rickety: ranglig
right-person: ha rätt
rural: lantlig
safe: säker
salty: salt
same: samma
sarcastic: sarkastisk
satisfied: nöjd
scared: rädd
second: andra
sedentary: stillasittande
sensible: förnuftig
sentimental: sentimental
serious: allvarlig
sharp: vass
short: kort
sick: sjuk
small: liten
smooth: slät
soft: mjuk
solar: sol-
sole: enda
solitary: ensam
spacious: rymlig
spare: extra
special: speciell
spicy: stark
spontaneous: spontan
steep: brant
still-motionless: stilla
strange: konstig
stray: hemlös
stressful: stressig
strict: sträng
stringent: strikt
structural: strukturell
stuffy: kvav
suburban: i förorten
superficial: ytlig
superfluous: överflödig
surprised: förvånad
tacit: tyst
tactful: taktfull
talented: begåvad
tall: lång
technical: teknisk
tedious: långtråkig
third: tredje
thoughtful: omtänksam
timid: blyg
tiny: pytteliten
tired: trött
touched: rörd
tranquil: fridfull
treacherous: förrädisk
true: sann
unable: oförmögen
unaware: omedveten
uncanny: kuslig
unemployed: arbetslös
unequivocal: entydig
unexpected: oväntad
unlikely: osannolik
unnerving: oroande
unusual: ovanlig
upset: ledsen
urban: urban
urgent: brådskande
useful: användbar
useless: värdelös
warm: varm
wary: misstänksam
wealthy: förmögen
well-paid: välbetald
white: vit
whole: hel
wild: vild
wise: klok
wooden: av trä
worth: värd
young: ung
abroad: utomlands
admittedly: visserligen
again: igen
ahead: framåt
all-the-more: desto mer
almost: nästan
already: redan
always: alltid
anyway: ändå
at-first: i början
at-least: minst
at-that-time: då
away: bort
back: tillbaka
barely: knappt
beforehand: i förväg
bravely: tappert
by-mistake: av misstag
calmly: lugnt
carefully: försiktigt
clearly: tydligt
completely: helt
confidently: självsäkert
constantly: hela tiden
correctly: rätt
desperately: desperat
differently: annorlunda
diligently: plikttroget
earlier: tidigare
early: tidigt
easily: lätt
enormously: enormt
entirely: helt
eventually: så småningom
ever: någonsin
everywhere: överallt
exactly: precis
far: långt
fiercely: ursinnigt
finally: till slut
first-adv: först
first-time: för första gången
fluently: flytande
for-free: gratis
formerly: förr
frankly: ärligt talat
generally: i allmänhet
generously: generöst
gently: försiktigt
gladly: gärna
happily: förnöjt
hard-adv: hårt
hardly: knappt
hardly-ironic: knappast
heavily: kraftigt
here: här
high-adv: högt
hysterically: hysteriskt
immediately: omedelbart
in-detail: i detalj
in-person: personligen
incidentally: för övrigt
indefinitely: tills vidare
inside-adv: inne
instinctively: instinktivt
irrevocably: oåterkalleligen
just: just
last-night: i går kväll
late-adv: sent
later: senare
legally: lagligt
long-ago: för länge sedan
long-time: länge
loudly: högt
necessarily: nödvändigtvis
nervously: nervöst
never: aldrig
nevertheless: ändå
normally: vanligtvis
notoriously: notoriskt
now: nu
of-course: förstås
often: ofta
on-reflection: vid närmare eftertanke
on-time: i tid
once: en gång
once-formerly: en gång
one-day: en dag
online: på nätet
outdoors: utomhus
outside-adv: ute
overnight: på en natt
patiently: tålmodigt
perhaps: kanske
precisely: exakt
probably: troligen
proudly: stolt
quickly: snabbt
quietly: tyst
quite-possibly: mycket väl
rarely: sällan
rather: ganska
really: verkligen
reluctantly: motvilligt
respectively: respektive
right-direction: höger
secretly: i smyg
seldom: sällan
significantly: betydligt
silently: tyst
simply: helt enkelt
slightly: lite
slowly: långsamt
smugly: självbelåtet
sometimes: ibland
somewhat: något
soon: snart
still: fortfarande
substantially: avsevärt
suddenly: plötsligt
sufficiently: tillräckligt
surreptitiously: i smyg
terribly: fruktansvärt
there: där
today: i dag
together: tillsammans
tomorrow: i morgon
tonight: i kväll
twice: två gånger
unfortunately: tyvärr
unusually: ovanligt
upstairs: en trappa upp
usually: oftast
warmly: hjärtligt
well: bra
wholly: helt
wistfully: längtansfullt
yesterday: i går
yet: än
