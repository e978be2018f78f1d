mia: Mia
ms-novak: mevrouw Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: meneer Silva
omar: Omar
tom: Tom
cairo: Caïro
canada: Canada
india: India
paris: Parijs
tokyo: Tokio
a-few: een paar
a-little: een beetje
about: over
about-to: op het punt
across: dwars door
after: na
against: tegen
ago: geleden
all: alle
along: langs
also: ook
although: hoewel
among: onder
and: en
any: enig
anyone: wie dan ook
anything: wat dan ook
anything-but: allesbehalve
around: rond
as: als
as-if: alsof
as-long-as: zolang
as-soon-as: zodra
at: bij
because: omdat
because-of: vanwege
before: voordat
behind: achter
between: tussen
both: beide
but: maar
but-rather: maar
by: door
congratulations: gefeliciteerd
despite: ondanks
down: omlaag
during: tijdens
each-other: elkaar
eight: acht
either: ofwel
enough: genoeg
even: zelfs
even-if: zelfs als
every: elk
everyone: iedereen
everything: alles
excuse-me: pardon
far-from: verre van
few: weinig
five: vijf
for: voor
for-duration: gedurende
forty: veertig
four: vier
from: van
he: hij
her: haar
his: zijn
how: hoe
how-long: hoelang
how-many: hoeveel
how-much: hoeveel
however: echter
i: ik
if: als
in: in
in-accordance-with: overeenkomstig
in-case: voor het geval dat
in-front: voor
in-terms-of: qua
in-view-of: gezien
instead-of: in plaats van
into: in
it: het
its: zijn
judging-by: te oordelen naar
just-as: net zoals
least: minst
less: minder
let-alone: laat staan
like-similar: zoals
little-amount: weinig
many: veel
million: miljoen
more: meer
most: meest
much: veel
my: mijn
near: vlak bij
neither: noch
next-to: naast
nine: negen
no: nee
no-matter: ongeacht
no-sooner: nauwelijks
nobody: niemand
none: geen
nor: noch
not: niet
nothing: niets
oclock: uur
of: van
on: op
on-condition-that: op voorwaarde dat
one: één
one-general: men
only: alleen
or: of
other: ander
otherwise: anders
our: ons
out: uit
outside-of: buiten
over: boven
owing-to: wegens
own: eigen
please: alsjeblieft
plenty: volop
provided-that: mits
self: zelf
several: meerdere
she: zij
since: sinds
six: zes
so: dus
so-degree: zo
so-that: zodat
some: wat
someone: iemand
something: iets
sorry: sorry
such: zo'n
ten: tien
than: dan
thank-you: bedankt
that: dat
that-clause: dat
their: hun
then: dan
they: zij
thirty: dertig
this: dit
three: drie
through: door
throughout: gedurende
thus: zo
to: naar
too: te
toward: richting
twelve: twaalf
twenty: twintig
two: twee
under: onder
unless: tenzij
until: tot
up: omhoog
very: heel
we: wij
what: wat
whatever: wat ook
when: wanneer
when-link: wanneer
where: waar
where-from: waarvandaan
where-link: waar
where-to: waarheen
whereas: terwijl
wherever: waar ook
whether: of
which: welk
whichever: welk ook
while: terwijl
who: wie
whoever: wie ook
whose: van wie
whose-link: van wie
why: waarom
with: met
with-all-due-respect: met alle respect
with-regard-to: met betrekking tot
within: binnen
without: zonder
yes: ja
you: jij
you-plural: jullie
your: jouw
abhor: verafschuwen
accept: accepteren
accrue: oplopen
act: handelen
add: toevoegen
adhere: zich houden aan
admire: bewonderen
admit: toegeven
adore: dol zijn op
affect: beïnvloeden
afford: zich veroorloven
agree-consent: akkoord gaan
alleviate: verlichten
allot: toewijzen
analyze: analyseren
announce: aankondigen
answer: antwoorden
apologize: zich verontschuldigen
appear: verschijnen
appreciate: waarderen
argue: ruziemaken
arise: ontstaan
arrest: arresteren
arrive: aankomen
ask: vragen
ask-for: vragen om
ask-request: vragen
attack: aanvallen
attend: bijwonen
attract: aantrekken
automate: automatiseren
avoid: vermijden
babysit: oppassen
bake: bakken
bark: blaffen
be: zijn
become: worden
beg: smeken
begin: beginnen
believe: geloven
belong: toebehoren
bequeath: nalaten
blame: de schuld geven
blow: waaien
boil: koken
book-verb: reserveren
borrow: lenen
break-down: kapotgaan
break-intransitive: breken
bring: brengen
brood: piekeren
build: bouwen
burn: verbranden
burn-intransitive: aanbranden
buy: kopen
call: bellen
call-name: noemen
calm-verb: kalmeren
can: kunnen
cancel: annuleren
carry: dragen
catch: vangen
catch-fire: vlam vatten
catch-transport: halen
cause: veroorzaken
celebrate: vieren
change: veranderen
change-intransitive: veranderen
change-mind: van gedachten veranderen
charge-battery: opladen
cheat-swindle: oplichten
check: controleren
chew: kauwen
choose: kiezen
chop: hakken
clap: klappen
clean-verb: schoonmaken
clear-disperse: optrekken
climb: klimmen
close: sluiten
clutch: vastklemmen
collaborate: samenwerken
collect: verzamelen
collide: botsen
come: komen
commute: pendelen
compare: vergelijken
complain: klagen
complicate: bemoeilijken
comply: naleven
concede: toegeven
concentrate: zich concentreren
conclude: concluderen
condone: goedpraten
confess: bekennen
confide: toevertrouwen
confirm: bevestigen
confuse-mix-up: verwarren
consider: overwegen
consider-regard: beschouwen
consult: raadplegen
contain: bevatten
continue: doorgaan
cook: koken
cooperate: samenwerken
cost: kosten
cough: hoesten
crawl: kruipen
create: creëren
creep: sluipen
criticize: bekritiseren
cross: oversteken
cry: huilen
cut: snijden
damage-verb: beschadigen
dance: dansen
daydream: dagdromen
deceive: misleiden
decide: besluiten
decline: afslaan
decorate: versieren
deliver: bezorgen
demand: eisen
demolish: slopen
depend: afhangen
deprive: ontnemen
descend: afdalen
describe: beschrijven
design-verb: ontwerpen
destroy: verwoesten
die: sterven
diminish: afnemen
dine: dineren
disappear: verdwijnen
discover: ontdekken
discuss: bespreken
disperse: uiteengaan
do: doen
donate: schenken
draw: tekenen
drink: drinken
drive: rijden
drown: verdrinken
dye: verven
eat: eten
ebb: wegebben
echo-verb: weergalmen
edit: redigeren
emulate: navolgen
end-verb: eindigen
enter: binnengaan
estimate: schatten
evoke: oproepen
exaggerate: overdrijven
examine: onderzoeken
excuse-verb: rechtvaardigen
exist: er zijn
exit: naar buiten gaan
expect: verwachten
expire: verlopen
explain: uitleggen
express: uiten
fabricate: verzinnen
fail: mislukken
fail-to: verzuimen
fall: vallen
fall-asleep: in slaap vallen
fear-verb: vrezen
feed: voeren
feel: voelen
feign: veinzen
fight: vechten
finance-verb: financieren
find: vinden
finish: afmaken
finish-rank: eindigen
fish-verb: vissen
fit: passen
fix: repareren
flatter: vleien
flicker: flikkeren
flourish: gedijen
fluctuate: schommelen
fly: vliegen
follow: volgen
follow-advice: opvolgen
follow-logically: volgen
forfeit: verliezen
forget: vergeten
forgive: vergeven
formulate: formuleren
frown: fronsen
fry: bakken
fulfill: nakomen
gasp: naar adem happen
gather: zich verzamelen
gaze: turen
get: krijgen
giggle: giechelen
give: geven
gnaw: knagen
go: gaan
go-out: de deur uit gaan
go-shopping: gaan winkelen
grab: grijpen
grow: groeien
grow-up: opgroeien
grumble: mopperen
haggle: afdingen
hand-out: uitdelen
hand-verb: overhandigen
hang: hangen
happen: gebeuren
harm-verb: schaden
hate: haten
have: hebben
hear: horen
help: helpen
herald: inluiden
hesitate: aarzelen
hinder: belemmeren
hire: aannemen
hit: slaan
hold: vasthouden
hold-event: houden
honk: toeteren
huddle: bij elkaar kruipen
hug: omhelzen
hunt: jagen
hurt-injure: bezeren
identify: identificeren
ignore: negeren
include: omvatten
influence-verb: beïnvloeden
inherit: erven
insist: erop staan
inspire: inspireren
interrupt: onderbreken
interview-verb: interviewen
invite: uitnodigen
iron-verb: strijken
itch: jeuken
keep: houden
keep-store: bewaren
kiss: kussen
knit: breien
know: weten
know-person: kennen
lack: missen
lament: betreuren
land-verb: landen
last-verb: duren
laugh: lachen
lead-to: leiden tot
learn: leren
leave: vertrekken
leave-behind: achterlaten
leave-in-state: laten
lend: lenen
let: laten
lie: liggen
like: houden van
listen: luisteren
live: wonen
lock: op slot doen
look: kijken
look-for: zoeken
look-seem: eruitzien
lose: verliezen
lose-game: verliezen
love: houden van
maintain: onderhouden
make: maken
manage: erin slagen
march-verb: marcheren
may: kunnen
may-allowed: mogen
mean: betekenen
measure: meten
mediate: bemiddelen
meet: ontmoeten
meet-satisfy: voldoen aan
melt: smelten
mention: noemen
misplace: kwijtraken
miss: missen
miss-event: missen
misunderstand: verkeerd begrijpen
move: bewegen
multiply: zich vermenigvuldigen
must: moeten
must-deduction: moeten
need: nodig hebben
neglect: verwaarlozen
nod: knikken
notice: merken
obey: gehoorzamen
offend: beledigen
offer: aanbieden
open: openen
order: bestellen
outweigh: zwaarder wegen dan
overestimate: overschatten
oversee: toezien op
own-verb: bezitten
pack: inpakken
paint: schilderen
pass: voorbijgaan
pass-exam: slagen
pay: betalen
peel: schillen
perch: neerstrijken
pin-verb: vastspelden
plan-verb: van plan zijn
play: spelen
play-music: spelen
plummet: kelderen
plunge: duiken
portray: afbeelden
postpone: uitstellen
pounce: toeslaan
pound-beat: bonzen
practice-verb: oefenen
praise: prijzen
prefer: liever hebben
prepare: voorbereiden
press: drukken
print: printen
prolong: verlengen
promise: beloven
pronounce: uitspreken
protect: beschermen
prove: bewijzen
provoke: uitlokken
publish: publiceren
pull: trekken
push: duwen
put: leggen
rain-verb: regenen
raise: verhogen
raise-question: opwerpen
reach: bereiken
read: lezen
realize: beseffen
reassure: geruststellen
rebuild: herbouwen
rebuke: berispen
receive: ontvangen
recognize: herkennen
recommend: aanraden
reduce: verminderen
refund-verb: terugbetalen
refuse: weigeren
register: zich inschrijven
regret: spijt hebben
reject: afwijzen
relax: zich ontspannen
rely: vertrouwen op
remain: blijven
remember: zich herinneren
reminisce: herinneringen ophalen
remove: verwijderen
renew: verlengen
renovate: renoveren
rent-verb: huren
repair: repareren
repay: terugbetalen
reply: antwoorden
report-verb: melden
require: vereisen
rescue: redden
resent: kwalijk nemen
resign: ontslag nemen
respect-verb: respecteren
respond: reageren
return: terugkomen
revise: herzien
ring-verb: rinkelen
rise: stijgen
rub: wrijven
ruin: verpesten
rumble: rommelen
run: rennen
run-away: weglopen
rush-in: binnenstormen
rustle: ritselen
sacrifice-verb: opofferen
sail: varen
save: redden
save-economize: besparen
save-money: sparen
say: zeggen
scrutinize: nauwkeurig bekijken
search: zoeken
search-through: doorzoeken
see: zien
seem: lijken
sell: verkopen
send: sturen
serve: serveren
set-clock: zetten
share: delen
shave: zich scheren
shimmer: glinsteren
should: zou moeten
shout: schreeuwen
show: laten zien
shrink: krimpen
sigh: zuchten
sign: ondertekenen
sing: zingen
singe: schroeien
sink-verb: zinken
sit: zitten
sit-down: gaan zitten
skew: vertekenen
sleep: slapen
smell: ruiken
smile: glimlachen
snore: snurken
solve: oplossen
sound-verb: klinken
speak: spreken
speculate: speculeren
spend: uitgeven
spend-time: doorbrengen
sprout: ontkiemen
squander: verkwisten
stand: staan
stand-up: opstaan
stare: staren
start: beginnen
stay: blijven
steal: stelen
step-verb: stappen
stipulate: bepalen
stir: roeren
stop: stoppen
stop-doing: stoppen met
study: studeren
submit: indienen
subsidize: subsidiëren
substantiate: onderbouwen
succeed: slagen
succumb: bezwijken
suffer: lijden
suffice: volstaan
suggest: voorstellen
support: steunen
survive: overleven
suspect: vermoeden
swap: ruilen
sweep: vegen
swim: zwemmen
take: nemen
take-medicine: innemen
take-out: tevoorschijn halen
take-part: meedoen
take-somewhere: brengen
take-time: duren
take-transport: nemen
talk: praten
taste-verb: proeven
teach: leren
teem: wemelen
tell: vertellen
tell-instruct: opdragen
tend: de neiging hebben
test-verb: testen
thank: bedanken
think: denken
throw: gooien
tidy-verb: opruimen
tie: vastbinden
touch: aanraken
translate: vertalen
travel: reizen
treat-medically: behandelen
trust: vertrouwen
try: proberen
try-on: passen
turn: draaien
turn-back: omkeren
turn-off: uitzetten
turn-out: blijken
underestimate: onderschatten
understand: begrijpen
unpack: uitpakken
unplug: loskoppelen
unravel: ontrafelen
update: bijwerken
use: gebruiken
value-verb: waarderen
vanish: verdwijnen
vindicate: in het gelijk stellen
visit: bezoeken
wait: wachten
wake-up: wakker worden
walk: lopen
want: willen
warn: waarschuwen
wash: wassen
waste: verspillen
watch: kijken
weaken: verzwakken
wear: dragen
whisper: fluisteren
win: winnen
wish: wensen
withdraw: zich terugtrekken
wonder: zich afvragen
work: werken
work-function: werken
worry: zich zorgen maken
worry-someone: zorgen baren
write: schrijven
yawn: gapen
ability: het vermogen
accident: het ongeluk
accountant: de boekhouder
accuracy: de nauwkeurigheid
address: het adres
admirer: de aanbidder
advantage: het voordeel
advertising: de reclame
advice: het advies
afternoon: de middag
agility: de behendigheid
agreement: de overeenkomst
airline: de luchtvaartmaatschappij
airport: het vliegveld
alarm-clock: de wekker
amateur: de amateur
amazement: de verbazing
amount: de hoeveelheid
animal: het dier
ankle: de enkel
annex: het bijgebouw
anniversary: het jubileum
anonymity: de anonimiteit
answer-noun: het antwoord
anthology: de bloemlezing
anthropology: de antropologie
apartment: het appartement
apology: de verontschuldiging
applause: het applaus
apple: de appel
appliance: het apparaat
applicant: de aanvrager
application: de aanvraag
appointment: de afspraak
apprentice: de leerling
apprenticeship: de leertijd
april: april
aptitude: de aanleg
architect: de architect
architecture: de architectuur
area: het gebied
argument-quarrel: de ruzie
armchair: de fauteuil
army: het leger
article: het artikel
artifact: het artefact
artist: de kunstenaar
assistant: de assistent
attention: de aandacht
audience: het publiek
authenticity: de echtheid
author: de auteur
back-body: de rug
backpack: de rugzak
backup: de back-up
bag: de tas
baker: de bakker
bakery: de bakkerij
balcony: het balkon
bank: de bank
banker: de bankier
basement: de kelder
basket: de mand
bathroom: de badkamer
beach: het strand
beard: de baard
bed: het bed
bedroom: de slaapkamer
bee: de bij
beginner: de beginner
beginning: het begin
behavior: het gedrag
bell: de klok
belongings: de spullen
bench: het bankje
beneficiary: de begunstigde
bestseller: de bestseller
bicycle: de fiets
bill: de rekening
biodiversity: de biodiversiteit
biology: de biologie
birthday: de verjaardag
blanket: de deken
blister: de blaar
boat: de boot
body: het lichaam
bone: het bot
book: het boek
booking: de boeking
border: de grens
boss: de baas
bottle: de fles
bottom: de bodem
bouquet: het boeket
bowl: de kom
box: de doos
bracelet: de armband
branch: de tak
bread: het brood
breakfast: het ontbijt
brevity: de beknoptheid
bribe: het smeergeld
bridge: de brug
brochure: de brochure
budget: het budget
building: het gebouw
burglar: de inbreker
bus: de bus
butter: de boter
button: de knop
buyer: de koper
cabbage: de kool
cable: de kabel
cafe: het café
cake: de taart
calamity: de ramp
calculation: de berekening
campaign: de campagne
candidate: de kandidaat
candle: de kaars
canoe: de kano
car: de auto
carpenter: de timmerman
carrot: de wortel
case: het geval
castle: het kasteel
cat: de kat
cave: de grot
ceiling: het plafond
celebrity: de beroemdheid
cellar: de kelder
cello: de cello
century: de eeuw
chair: de stoel
change-noun: de verandering
chapter: het hoofdstuk
character-story: het personage
cheese: de kaas
cherry: de kers
chess: het schaak
child: het kind
chimney: de schoorsteen
chocolate: de chocolade
circle: de cirkel
claim-noun: de bewering
classroom: het klaslokaal
client: de klant
climate: het klimaat
clinic: de kliniek
clock: de klok
closet: de kast
closing-time: de sluitingstijd
coal: de steenkool
coast: de kust
coat: de jas
coffee: de koffie
cold-noun: de kou
collaboration: de samenwerking
collapse-noun: de ondergang
colleague: de collega
collection: de collectie
color: de kleur
commodity: de handelswaar
communication: de communicatie
community: de gemeenschap
companionship: het gezelschap
company: het bedrijf
compensation: de schadevergoeding
competition: de wedstrijd
complaint: de klacht
concern: de zorg
concert: het concert
conductor: de dirigent
conference: de conferentie
conference-room: de vergaderzaal
confidence: het zelfvertrouwen
conjecture: het giswerk
consternation: de ontsteltenis
constraint: de beperking
consultation: het overleg
contest: de wedstrijd
contract: het contract
contractor: de aannemer
cook-noun: de kok
cookie: het koekje
cooking: het koken
copy: het exemplaar
copy-imitation: de kopie
corner: de hoek
corporation: het concern
correlation: de correlatie
cost-noun: de kosten
cottage: het huisje
counsel: de raad
country: het land
countryside: het platteland
course-direction: de loop
criterion: het criterium
critic: de recensent
criticism: de kritiek
crowd: de menigte
crumb: de kruimel
cup: het kopje
curator: de conservator
current-water: de stroming
curtain: het gordijn
customer: de klant
cyclist: de fietser
damage: de schade
data: de gegevens
date: de datum
daughter: de dochter
dawn: de dageraad
day: de dag
daytime: de dag
debt: de schuld
decade: het decennium
deceit: het bedrog
decision: de beslissing
degree: de mate
delay: de vertraging
delivery: de levering
demolition: de sloop
dentist: de tandarts
deposit: de aanbetaling
derision: de hoon
desert: de woestijn
design: het ontwerp
desire: het verlangen
desk: het bureau
dessert: het toetje
diagram: het schema
difference: het verschil
dinner: het avondeten
diploma: het diploma
director: de directeur
discount: de korting
discovery: de ontdekking
dishes: de afwas
dismay: de ontzetting
dispute: het geschil
doctor: de dokter
document: het document
dog: de hond
doll: de pop
door: de deur
doubt-noun: de twijfel
draft: het concept
drawback: het nadeel
drawing: de tekening
dress: de jurk
driver: de chauffeur
drought: de droogte
drudgery: het gezwoeg
duty: de plicht
eagle: de arend
ear: het oor
economy: de economie
editor: de redacteur
egg: het ei
electricity: de elektriciteit
elephant: de olifant
elevator: de lift
embassy: de ambassade
employee: de werknemer
employer: de werkgever
end: het einde
ending: het slot
energy: de energie
engine: de motor
engineer: de ingenieur
english: het Engels
entrance: de ingang
envelope: de envelop
environment: het milieu
equipment: de apparatuur
evening: de avond
evidence: het bewijs
exam: het examen
exhibition: de tentoonstelling
experience: de ervaring
experiment: het experiment
expert: de deskundige
explanation: de uitleg
explosion: de explosie
extent: de mate
extinction: het uitsterven
eye: het oog
fabric: de stof
face: het gezicht
fact: het feit
factory: de fabriek
fame: de roem
family: de familie
farm: de boerderij
father: de vader
fatigue: de vermoeidheid
fear: de angst
fence: het hek
ferry: de veerboot
festival: het festival
fever: de koorts
field: het veld
figure-number: het cijfer
figure-person: de gestalte
final-match: de finale
finger: de vinger
fire-blaze: de brand
firefighter: de brandweerman
fireplace: de open haard
fish: de vis
flattery: de vleierij
flavor: de smaak
flaw: het gebrek
flight: de vlucht
flood: de overstroming
flower: de bloem
flute: de fluit
fog: de mist
food: het eten
food-additive: het additief
foot: de voet
forecast: het weerbericht
fossil: het fossiel
fountain: de fontein
friday: de vrijdag
fridge: de koelkast
friend: de vriend
friendship: de vriendschap
fruit: het fruit
frustration: de frustratie
frying-pan: de koekenpan
furniture: de meubels
future: de toekomst
gale: de storm
gallery: de galerie
garage: de garage
garden: de tuin
gardener: de tuinman
garlic: de knoflook
gate: de poort
gem: de edelsteen
genius: het genie
gift: het cadeau
glasses: de bril
glove: de handschoen
goalkeeper: de keeper
goods: de goederen
goose: de gans
gourmet: de fijnproever
graduation: het afstuderen
grass: het gras
grievance: de grief
guest: de gast
guidebook: de reisgids
guitar: de gitaar
gym: de sportschool
habit: de gewoonte
hand: de hand
happiness: het geluk
harbor: de haven
hat: de hoed
head: het hoofd
headline: de krantenkop
heart: het hart
heating: de verwarming
hedge: de heg
helicopter: de helikopter
helmet: de helm
help-noun: de hulp
hero: de hoofdpersoon
hero-brave: de held
heroine: de heldin
highway: de snelweg
hill: de heuvel
holiday: de feestdag
home: het huis
honey: de honing
hospital: het ziekenhuis
hostel: het hostel
hotel: het hotel
hour: het uur
house: het huis
hunger: de honger
husband: de man
hypothesis: de hypothese
ice: het ijs
ice-cream: het ijs
idea: het idee
idiosyncrasy: de eigenaardigheid
illness: de ziekte
income: het inkomen
infection: de infectie
ingredient: het ingrediënt
inheritance: de erfenis
injustice: het onrecht
insect: het insect
inside: de binnenkant
inspection: de inspectie
instrument: het instrument
insurance: de verzekering
intention: de bedoeling
interest-money: de rente
intermediary: de tussenpersoon
intuition: de intuïtie
investigation: het onderzoek
investor: de investeerder
invoice: de factuur
iron: het ijzer
island: het eiland
itinerary: de reisroute
jacket: het jasje
jam: de jam
jargon: het jargon
jazz: de jazz
job: de baan
job-interview: het sollicitatiegesprek
journalism: de journalistiek
journalist: de journalist
journey: de reis
joy: de vreugde
judge-contest: het jurylid
judgment: het oordeel
juice: het sap
key: de sleutel
kind: de soort
kitchen: de keuken
kitten: het katje
knack: de handigheid
knife: het mes
laboratory: het laboratorium
lack-noun: het gebrek
ladder: de ladder
lake: het meer
landlady: de verhuurster
landlord: de verhuurder
language: de taal
lap: de schoot
laptop: de laptop
lawyer: de advocaat
leak-noun: het lek
lease: het huurcontract
lecture: de lezing
lesson: de les
letter: de brief
lettuce: de sla
library: de bibliotheek
life: het leven
light: het licht
light-lamp: de lamp
lighting: de verlichting
likelihood: de waarschijnlijkheid
list: de lijst
loan: de lening
logo: het logo
loss: het verlies
luck: het geluk
luggage: de bagage
malfunction: de storing
malice: de kwaadwilligheid
man: de man
manager: de manager
manufacturer: de fabrikant
manuscript: het manuscript
map: de kaart
marathon: de marathon
mark: het spoor
market: de markt
marriage: het huwelijk
masterpiece: het meesterwerk
material: het materiaal
matter: de kwestie
meadow: de weide
meal: de maaltijd
meaning: de betekenis
meat: het vlees
mechanic: de monteur
mechanism: het mechanisme
medal: de medaille
medication: de medicatie
medicine: het medicijn
meeting: de vergadering
melody: de melodie
memory: het geheugen
memory-recollection: de herinnering
menu: de menukaart
merger: de fusie
merit: de verdienste
message: het bericht
method: de methode
methodology: de methodologie
microscope: de microscoop
middle: het midden
midnight: de middernacht
milk: de melk
mill: de molen
millionaire: de miljonair
mind: de geest
minute: de minuut
mirror: de spiegel
mistake: de fout
misunderstanding: het misverstand
mixture: het mengsel
model-original: het model
moment: het moment
monday: de maandag
money: het geld
month: de maand
moonlight: het maanlicht
morning: de ochtend
mother: de moeder
motorcycle: de motor
mountain: de berg
mountaineer: de bergbeklimmer
mouse: de muis
mouth: de mond
movie: de film
museum: het museum
mushroom: de paddenstoel
music: de muziek
musical-instrument: het muziekinstrument
mystery: het mysterie
name: de naam
nap: het dutje
necessity: de noodzaak
necklace: de ketting
neighbor: de buur
neighborhood: de buurt
news: het nieuws
newspaper: de krant
night: de nacht
noise: het geluid
noon: het middaguur
north: het noorden
nose: de neus
nostalgia: de nostalgie
note: het briefje
novel: de roman
number: het nummer
nurse: de verpleegkundige
object: het voorwerp
obligation: de verplichting
ocean: de oceaan
offer-noun: het aanbod
office: het kantoor
old-age: de ouderdom
older-brother: de oudere broer
olive: de olijf
onion: de ui
opinion: de mening
optimist: de optimist
option: de optie
orchard: de boomgaard
orchestra: het orkest
origin: de herkomst
outcome: de uitkomst
outset: het begin
outside: de buitenkant
owl: de uil
package: het pakket
page: de bladzijde
pain: de pijn
painting: het schilderij
pan: de pan
pancake: de pannenkoek
panorama: het panorama
parasite: de parasiet
parent: de ouder
park: het park
parrot: de papegaai
part: het deel
participant: de deelnemer
party: het feest
party-contract: de partij
passenger: de passagier
passport: het paspoort
past-noun: het verleden
pasta: de pasta
path: het pad
patience: het geduld
patient: de patiënt
payment: de betaling
peach: de perzik
peanut: de pinda
pear: de peer
peasant: de boer
pedestrian: de voetganger
pencil: het potlood
peninsula: het schiereiland
pension: het pensioen
people: de mensen
person: de persoon
pessimist: de pessimist
pharmacy: de apotheek
philanthropist: de filantroop
phone: de telefoon
photo: de foto
piano: de piano
picnic: de picknick
pie: de taart
piece: het stuk
pigeon: de duif
pill: de pil
pine-tree: de den
pineapple: de ananas
pizza: de pizza
place: de plek
plan: het plan
plane: het vliegtuig
planet: de planeet
plant: de plant
plastic: het plastic
plate: het bord
platform: het perron
plumber: de loodgieter
plumbing: de leidingen
population: de bevolking
porch: de veranda
portrait: het portret
possibility: de mogelijkheid
postcard: de ansichtkaart
posterity: het nageslacht
pot: de pan
potato: de aardappel
precision: de precisie
preconception: het vooroordeel
predecessor: de voorganger
presentation: de presentatie
price: de prijs
printer: de printer
prize: de prijs
problem: het probleem
procedure: de procedure
profession: het beroep
professional-noun: de professional
professor: de professor
profit: de winst
profitability: de winstgevendheid
progress: de vooruitgang
project: het project
proof: het bewijs
proposal: het voorstel
proposition: het voorstel
publisher: de uitgever
pumpkin: de pompoen
puppy: de puppy
purpose: het doel
qualm: de bedenking
queen: de koningin
question: de vraag
radiator: de radiator
rain: de regen
rainbow: de regenboog
raincoat: de regenjas
reader: de lezer
reason: de reden
reassurance: de geruststelling
receipt: de bon
recipe: het recept
recluse: de kluizenaar
reconciliation: de verzoening
refrigerator: de koelkast
refund: de terugbetaling
region: de regio
remark: de opmerking
remorse: het berouw
removal: de verwijdering
rent-noun: de huur
repair-noun: de reparatie
report: het rapport
reproach: het verwijt
requirement: de eis
research: het onderzoek
researcher: de onderzoeker
resemblance: de gelijkenis
reservation: de reservering
resident: de bewoner
resilience: de veerkracht
resource: de hulpbron
restaurant: het restaurant
restoration: de restauratie
restroom: het toilet
result: het resultaat
rice: de rijst
rift: de breuk
right-entitlement: het recht
ring: de ring
risk: het risico
river: de rivier
road: de weg
rock: de steen
room: de kamer
roommate: de huisgenoot
route: de route
routine: de routine
rug: het vloerkleed
rule: de regel
rumor: het gerucht
runner: de hardloper
sacrifice: het offer
safety: de veiligheid
sailor: de zeeman
salad: de salade
salary: het salaris
sale: de verkoop
salt: het zout
sample: het monster
sandal: de sandaal
sandwich: het broodje
sarcasm: het sarcasme
saturday: de zaterdag
sauce: de saus
savings: het spaargeld
scarf: de sjaal
schedule: het rooster
scholarship: de beurs
school: de school
science: de wetenschap
scientist: de wetenschapper
scooter: de scooter
screenplay: het scenario
seat: de plaats
second-time: de seconde
seed: het zaad
seedling: de zaailing
seller: de verkoper
seminar: het seminar
sequel: het vervolg
service-transport: de verbinding
setback: de tegenslag
shame: de schaamte
share-stock: het aandeel
shelf: de plank
shift: de dienst
ship: het schip
shirt: het overhemd
shoe: de schoen
shoelace: de veter
shower: de douche
side: de kant
side-effect: de bijwerking
silence: de stilte
silhouette: het silhouet
simplicity: de eenvoud
situation: de situatie
sketch: de schets
sketchbook: het schetsboek
sleep-noun: de slaap
slice: de plak
smell-noun: de geur
smile-noun: de glimlach
snail: de slak
snowstorm: de sneeuwstorm
soap: de zeep
soccer: het voetbal
sofa: de bank
soil: de grond
solitude: de eenzaamheid
solution: de oplossing
son: de zoon
song: het lied
sorrow: het verdriet
soul: de ziel
soup: de soep
south: het zuiden
souvenir: het souvenir
species: de soort
specimen: het exemplaar
speech: de toespraak
spelling: de spelling
spice: de specerij
spider: de spin
spontaneity: de spontaniteit
spoon: de lepel
spoonful: de lepel
spring: de lente
stain: de vlek
staircase: de trap
stairs: de trap
stamina: het uithoudingsvermogen
star: de ster
state: de staat
station: het station
steel: het staal
stew: de stoofpot
stomachache: de buikpijn
store: de winkel
storm: de storm
story: het verhaal
stove: het fornuis
stranger: de onbekende
street: de straat
strength: de kracht
stress: de stress
strong-point: de sterke kant
student: de student
studio: de studio
study-noun: de studie
subordinate: de ondergeschikte
subsidy: de subsidie
subtitle: de ondertitel
suburb: de buitenwijk
success: het succes
sugar: de suiker
suit: het pak
suitcase: de koffer
summer: de zomer
summit: de top
sunday: de zondag
sunrise: de zonsopgang
sunset: de zonsondergang
supplier: de leverancier
suspension: de opschorting
sweater: de trui
synopsis: de samenvatting
table: de tafel
tactic: de tactiek
talent: het talent
task: de taak
taxi: de taxi
tea: de thee
teacher: de leraar
tear: de traan
technical-drawing: de technische tekening
telescope: de telescoop
temptation: de verleiding
tenacity: de vasthoudendheid
tenant: de huurder
tennis: het tennis
terms: de voorwaarden
terrace: het terras
terrain: het terrein
theater: het theater
theory: de theorie
thermometer: de thermometer
thesis: de scriptie
thief: de dief
thing: het ding
thirst: de dorst
ticket: het kaartje
tide: het tij
time: de tijd
time-occasion: de keer
times-period: de tijden
timidity: de verlegenheid
tomato: de tomaat
tone: de toon
top: de top
tourist: de toerist
towel: de handdoek
town: de stad
traffic: het verkeer
traffic-light: het stoplicht
train: de trein
tram: de tram
traveler: de reiziger
tree: de boom
trifle: de kleinigheid
trip: de reis
truck: de vrachtwagen
trust-noun: het vertrouwen
truth: de waarheid
tuesday: de dinsdag
tulip: de tulp
tunnel: de tunnel
umbrella: de paraplu
university: de universiteit
use-benefit: het nut
vaccine: het vaccin
valley: het dal
value: de waarde
van: het busje
vase: de vaas
vegetable: de groente
vegetation: de begroeiing
ventilation: de ventilatie
verge: de rand
vicinity: de omgeving
village: het dorp
villager: de dorpeling
vinegar: de azijn
violet: het viooltje
violin: de viool
virtuoso: de virtuoos
visa: het visum
visit-noun: het bezoek
visitor: de bezoeker
voice: de stem
volcano: de vulkaan
volunteer: de vrijwilliger
wage: het loon
wait-noun: het wachten
waiter: de ober
walk-noun: de wandeling
wallet: de portemonnee
warning: de waarschuwing
washing-machine: de wasmachine
watch-noun: het horloge
water: het water
waterfall: de waterval
waterfront: de waterkant
wave: de golf
way: de manier
way-route: de weg
website: de website
wedding: de bruiloft
wedding-dress: de trouwjurk
weed: het onkruid
week: de week
whale: de walvis
wheat: de tarwe
wife: de vrouw
wildflower: de veldbloem
wind: de wind
window: het raam
winner: de winnaar
winter: de winter
woman: de vrouw
wood: het hout
word: het woord
work-noun: het werk
worker: de arbeider
workshop: de werkplaats
world: de wereld
wound: de wond
wrist: de pols
writer: de schrijver
yacht: het jacht
year: het jaar
yoga: de yoga
younger-sister: het zusje
youth: de jeugd
zoology: de zoölogie
able: in staat
absurd: absurd
accustomed: gewend
additional: aanvullend
affordable: betaalbaar
afraid: bang
aghast: ontzet
allergic: allergisch
alone: alleen
ancient: eeuwenoud
annual: jaarlijks
antique: antiek
apprehensive: ongerust
arduous: zwaar
asleep: in slaap
astonished: stomverbaasd
austere: sober
averse: afkerig
bad: slecht
beautiful: mooi
big: groot
black: zwart
blue: blauw
brave: dapper
bright: licht
brown: bruin
bureaucratic: bureaucratisch
busy: druk
callous: harteloos
candid: openhartig
certain: zeker
cheap: goedkoop
chilly: fris
clean: schoon
clear: duidelijk
close-adj: hecht
closed: dicht
coastal: aan de kust
cognitive: cognitief
cold: koud
comfortable: comfortabel
conciliatory: verzoenend
conscientious: plichtsgetrouw
contemporary: hedendaags
contractual: contractueel
convenient: handig
convinced: overtuigd
correct: juist
counterproductive: averechts
cozy: gezellig
credible: geloofwaardig
crowded: overvol
curious: nieuwsgierig
cynical: cynisch
daily: dagelijks
dangerous: gevaarlijk
daunting: ontmoedigend
dear: dierbaar
delicious: heerlijk
delighted: verrukt
demanding: veeleisend
dense: dicht
derelict: vervallen
detailed: gedetailleerd
detrimental: schadelijk
different: verschillend
difficult: moeilijk
disparaging: kleinerend
distant: ver
dry: droog
durable: duurzaam
easy: makkelijk
eccentric: excentriek
elaborate: uitgebreid
elated: opgetogen
elderly: bejaard
elegant: elegant
embarrassed: beschaamd
eminent: vooraanstaand
empty: leeg
energetic: energiek
enormous: enorm
entitled: gerechtigd
ephemeral: vluchtig
ethical: ethisch
exhausted: uitgeput
exhausting: vermoeiend
expensive: duur
experienced: ervaren
extra: extra
fake: vals
familiar: bekend
famous: beroemd
fascinating: fascinerend
faulty: defect
favorite: favoriet
ferocious: woest
financial: financieel
fine-acceptable: prima
first: eerste
fixed: vast
flexible: flexibel
forgetful: vergeetachtig
forlorn: troosteloos
formal: formeel
former-first: eerstgenoemde
formidable: indrukwekkend
free-of-charge: gratis
fresh: vers
fried: gebakken
full: vol
furious: woedend
future-adj: toekomstig
generous: gul
gentle: zacht
genuine: echt
glad: blij
gloomy: somber
good: goed
great-degree: groot
green: groen
haphazard: lukraak
happy: blij
harmless: onschadelijk
haughty: hooghartig
heavy: zwaar
heavy-intense: hevig
helpful: nuttig
heroic: heldhaftig
high: hoog
horrible: vreselijk
hostile: vijandig
hot: heet
huge: enorm
human: menselijk
hungry: hongerig
icy: ijskoud
immense: immens
impeccable: onberispelijk
imperceptible: onmerkbaar
impossible: onmogelijk
independent: onafhankelijk
indignant: verontwaardigd
inexcusable: onvergeeflijk
infallible: onfeilbaar
ingenious: ingenieus
inscrutable: ondoorgrondelijk
insensitive: tactloos
insightful: scherpzinnig
ironic: ironisch
isolated: geïsoleerd
knowledgeable: deskundig
large: groot
last: laatste
last-previous: vorig
lasting: blijvend
late: te laat
latter: laatstgenoemde
lazy: lui
likely: waarschijnlijk
limitless: onbeperkt
local: plaatselijk
lonely: eenzaam
long: lang
lost: verdwaald
loud: luid
low: laag
ludicrous: belachelijk
lyrical: lyrisch
magnanimous: grootmoedig
magnificent: schitterend
main: belangrijkste
married: getrouwd
meager: karig
medieval: middeleeuws
melancholy: weemoedig
meteorological: meteorologisch
methodical: methodisch
meticulous: nauwgezet
mild: mild
mistaken: onjuist
modern: modern
modest-small: bescheiden
monotonous: eentonig
monthly: maandelijks
naive: naïef
narrow: smal
near-adj: dichtbij
necessary: nodig
negligible: verwaarloosbaar
new: nieuw
next: volgend
nice: leuk
noisy: lawaaierig
numb: gevoelloos
obliged: verplicht
offended: beledigd
old: oud
only-adj: enig
optimistic: optimistisch
opulent: weelderig
orange-color: oranje
ornate: rijkversierd
outmoded: achterhaald
painstaking: minutieus
paramount: van het grootste belang
perceptive: opmerkzaam
perfect: perfect
phenomenal: fenomenaal
plain: eenvoudig
plausible: aannemelijk
pleasant: aangenaam
poisonous: giftig
popular: populair
possible: mogelijk
precious: kostbaar
prestigious: prestigieus
profound: diepgaand
prohibitive: onbetaalbaar
prone: vatbaar
proud: trots
public: openbaar
punctual: stipt
quiet: rustig
rare: zeldzaam
raw: rauw
ready: klaar
realistic: realistisch
reasonable: redelijk
red: rood
refreshing: verfrissend
regular: regelmatig
reliable: betrouwbaar
relieved: opgelucht
remarkable: opmerkelijk
resounding: daverend
retired: gepensioneerd
rickety: gammel
right-person: gelijk hebben
rural: landelijk
safe: veilig
salty: zout
same: dezelfde
sarcastic: sarcastisch
satisfied: tevreden
scared: bang
second: tweede
sedentary: zittend
sensible: verstandig
sentimental: emotioneel
serious: ernstig
sharp: scherp
short: kort
sick: ziek
small: klein
smooth: glad
soft: zacht
solar: van de zon
sole: enig
solitary: eenzaam
spacious: ruim
spare: reserve
special: bijzonder
spicy: pittig
spontaneous: spontaan
steep: steil
still-motionless: stil
strange: vreemd
stray: zwervend
stressful: stressvol
strict: streng
stringent: streng
structural: structureel
stuffy: benauwd
suburban: voorstedelijk
superficial: oppervlakkig
superfluous: overbodig
surprised: verrast
tacit: stilzwijgend
tactful: tactvol
talented: getalenteerd
tall: lang
technical: technisch
tedious: saai
third: derde
thoughtful: attent
timid: verlegen
tiny: piepklein
tired: moe
touched: ontroerd
tranquil: vredig
treacherous: verraderlijk
true: waar
unable: niet in staat
unaware: onwetend
uncanny: griezelig
unemployed: werkloos
unequivocal: ondubbelzinnig
unexpected: onverwacht
unlikely: onwaarschijnlijk
unnerving: verontrustend
unusual: ongewoon
upset: van streek
urban: stedelijk
urgent: dringend
useful: nuttig
useless: nutteloos
warm: warm
wary: op zijn hoede
wealthy: rijk
well-paid: goedbetaald
white: wit
whole: heel
wild: wild
wise: wijs
wooden: houten
worth: waard
young: jong
abroad: in het buitenland
admittedly: weliswaar
again: weer
ahead: vooruit
all-the-more: des te meer
almost: bijna
already: al
always: altijd
anyway: toch
at-first: eerst
at-least: minstens
at-that-time: destijds
away: weg
back: terug
barely: amper
beforehand: van tevoren
bravely: dapper
by-mistake: per ongeluk
calmly: rustig
carefully: voorzichtig
clearly: duidelijk
completely: helemaal
confidently: zelfverzekerd
constantly: voortdurend
correctly: goed
desperately: dolgraag
differently: anders
diligently: ijverig
earlier: eerder
early: vroeg
easily: makkelijk
enormously: enorm
entirely: volledig
eventually: uiteindelijk
ever: ooit
everywhere: overal
exactly: precies
far: ver
fiercely: fel
finally: eindelijk
first-adv: eerst
first-time: voor het eerst
fluently: vloeiend
for-free: gratis
formerly: vroeger
frankly: eerlijk gezegd
generally: over het algemeen
generously: gul
gently: zachtjes
gladly: graag
happily: tevreden
hard-adv: hard
hardly: nauwelijks
hardly-ironic: niet bepaald
heavily: hard
here: hier
high-adv: hoog
hysterically: hysterisch
immediately: meteen
in-detail: uitvoerig
in-person: persoonlijk
incidentally: overigens
indefinitely: voor onbepaalde tijd
inside-adv: binnen
instinctively: instinctief
irrevocably: onherroepelijk
just: net
last-night: vannacht
late-adv: laat
later: later
legally: wettelijk
long-ago: lang geleden
long-time: lang
loudly: luid
necessarily: per se
nervously: zenuwachtig
never: nooit
nevertheless: toch
normally: normaal
notoriously: notoir
now: nu
of-course: natuurlijk
often: vaak
on-reflection: bij nader inzien
on-time: op tijd
once: één keer
once-formerly: ooit
one-day: op een dag
online: online
outdoors: buiten
outside-adv: buiten
overnight: in één nacht
patiently: geduldig
perhaps: misschien
precisely: juist
probably: waarschijnlijk
proudly: trots
quickly: snel
quietly: zachtjes
quite-possibly: heel goed mogelijk
rarely: zelden
rather: nogal
really: echt
reluctantly: met tegenzin
respectively: respectievelijk
right-direction: rechtsaf
secretly: stiekem
seldom: zelden
significantly: aanzienlijk
silently: zwijgend
simply: gewoon
slightly: enigszins
slowly: langzaam
smugly: zelfvoldaan
sometimes: soms
somewhat: enigszins
soon: binnenkort
still: nog
substantially: aanzienlijk
suddenly: plotseling
sufficiently: voldoende
surreptitiously: heimelijk
terribly: vreselijk
there: daar
today: vandaag
together: samen
tomorrow: morgen
tonight: vanavond
twice: twee keer
unfortunately: helaas
unusually: ongewoon
upstairs: boven
usually: meestal
warmly: hartelijk
well: goed
wholly: geheel
wistfully: weemoedig
yesterday: gisteren
yet: nog
