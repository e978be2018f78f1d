# key: part of speech | the sense, where the key alone leaves doubt
mia: female-name | 29, a designer; Leo's younger sister
ms-novak: female-name | 55, Mia's boss; with her title
nina: female-name | 21, a biology student; Tom's younger sister
sara: female-name | 36, a doctor; Omar's wife
leo: male-name | 34, a journalist; Mia's older brother
mr-silva: male-name | 74, a retired engineer next door; with his title
omar: male-name | 38, a teacher; Sara's husband
tom: male-name | 31, a cook; Nina's older brother
cairo: name
canada: name
india: name
paris: name
tokyo: name
a-few: other | several
a-little: other
about: other | concerning
about-to: other | going to very soon
across: other | from one side to the other
after: other | later than
against: other
ago: other
all: other
along: other
also: other | also too, as well
although: other
among: other
and: other
any: other
anyone: other
anything: other
anything-but: other | not at all
around: other | on all sides of
as: other | in the role of; to the same degree; in the way that
as-if: other
as-long-as: other | on condition that
as-soon-as: other
at: other
because: other
because-of: other
before: other | earlier than
behind: other
between: other
both: other
but: other
but-rather: "other | correcting: not this but that"
by: other | the doer or the means
congratulations: other
despite: other
down: other
during: other
each-other: other
eight: other
either: other | as in either … or
enough: other
even: other | as in "even Tom"
even-if: other
every: other | also each
everyone: other
everything: other
excuse-me: other | said to get attention
far-from: other | quite the opposite of
few: other | not many
five: other
for: other
for-duration: other | lasting that long
forty: other
four: other
from: other
he: other | also him
her: other | belonging to her
his: other
how: other | asking
how-long: other | asking for a length of time
how-many: other
how-much: other
however: other | in contrast
i: other | also me
if: other | a condition
in: other
in-accordance-with: other
in-case: other | as a precaution
in-front: other
in-terms-of: other
in-view-of: other
instead-of: other
into: other
it: other | a thing or matter already named
its: other
judging-by: other
just-as: other | in the same way that
least: other
less: other
let-alone: other | and even less
like-similar: other | similar to
little-amount: other | not much
many: other
million: other
more: other
most: other
much: other | also a lot
my: other | also mine
near: other | close to
neither: other | as in neither … nor
next-to: other
nine: other
no: other | the answer
no-matter: other | it makes no difference how, what or who
no-sooner: other | as in no sooner … than
nobody: other
none: other | not any, as in "no time"
nor: other
not: other
nothing: other
oclock: other | after the hour, in telling the time
of: other
on: other
on-condition-that: other
one: other
one-general: other | people in general, as a subject
only: other
or: other
other: other | also another, else
otherwise: other | if not
our: other
out: other | also out of
outside-of: other | on the outer side of
over: other | also above
owing-to: other
own: other | one's own
please: other
plenty: other | more than enough
provided-that: other
self: other | myself, herself, oneself
several: other
she: other | also her, as an object
since: other | from that time
six: other
so: other | therefore
so-degree: other | to such a degree
so-that: other | purpose; also in order to
some: other
someone: other
something: other
sorry: other | said to apologize
such: other
ten: other
than: other
thank-you: other
that: other | pointing; also those
that-clause: other | opens what is said or thought
their: other
then: other | after that; in that case
they: other | also them
thirty: other
this: other | also these
three: other
through: other
throughout: other | during all of
thus: other | in this way
to: other | a destination or receiver
too: other | more than is good
toward: other
twelve: other
twenty: other
two: other
under: other
unless: other
until: other
up: other
very: other
we: other | also us
what: other | asking
whatever: other
when: other | asking
when-link: other | at the time that
where: other | asking
where-from: other | asking for an origin
where-link: other | opens a clause that describes a place
where-to: other | asking for a destination
whereas: other
wherever: other
whether: other | also if, in a reported question
which: other | asking
whichever: other
while: other | during the time that
who: other | asking
whoever: other
whose: other | asking
whose-link: other | opens a clause that describes an owner
why: other | asking
with: other
with-all-due-respect: other
with-regard-to: other
within: other | before a period ends
without: other
yes: other
you: other | one listener
you-plural: other | several listeners
your: other | also yours
abhor: verb
accept: verb
accrue: verb
act: verb | behave, or serve in a role
add: verb
adhere: verb | keep to a rule
admire: verb
admit: verb | confess
adore: verb
affect: verb
afford: verb
agree-consent: verb | say yes to doing something
alleviate: verb
allot: verb
analyze: verb
announce: verb
answer: verb | a question or a call
apologize: verb
appear: verb | come into view
appreciate: verb | be grateful for
argue: verb | quarrel
arise: verb
arrest: verb
arrive: verb
ask: verb | a question
ask-for: verb | request
ask-request: verb | request someone to do something
attack: verb
attend: verb | be present at
attract: verb
automate: verb
avoid: verb
babysit: verb | look after someone's child
bake: verb
bark: verb | of a dog
be: verb | links a subject to what or where it is
become: verb
beg: verb | ask earnestly
begin: verb
believe: verb
belong: verb
bequeath: verb
blame: verb
blow: verb | of the wind
boil: verb
book-verb: verb | reserve
borrow: verb
break-down: verb | stop working
break-intransitive: verb | come apart by itself
bring: verb
brood: verb | think unhappily
build: verb
burn: verb | damage by heat or fire
burn-intransitive: verb | be damaged by heat
buy: verb
call: verb | telephone someone
call-name: verb | name or describe as
calm-verb: verb
can: verb | be able to; also could
cancel: verb
carry: verb
catch: verb
catch-fire: verb
catch-transport: verb | be in time for a train or bus
cause: verb
celebrate: verb
change: verb | make different
change-intransitive: verb | become different
change-mind: verb
charge-battery: verb | a battery
cheat-swindle: verb | trick out of money
check: verb | make sure that it is right
chew: verb
choose: verb
chop: verb | cut into pieces
clap: verb | applaud
clean-verb: verb
clear-disperse: verb | of fog
climb: verb
close: verb
clutch: verb | hold tightly
collaborate: verb
collect: verb | as a hobby
collide: verb
come: verb
commute: verb | travel to work and back
compare: verb
complain: verb
complicate: verb
comply: verb
concede: verb | grant a point
concentrate: verb
conclude: verb | infer
condone: verb
confess: verb | admit
confide: verb | tell private things in trust
confirm: verb
confuse-mix-up: verb | take one for another
consider: verb | think about
consider-regard: verb | regard as
consult: verb | ask an expert for advice
contain: verb
continue: verb
cook: verb | prepare food
cooperate: verb
cost: verb
cough: verb
crawl: verb
create: verb
creep: verb | move quietly
criticize: verb
cross: verb | go across
cry: verb | weep
cut: verb
damage-verb: verb
dance: verb
daydream: verb
deceive: verb
decide: verb
decline: verb | politely refuse
decorate: verb
deliver: verb | goods
demand: verb
demolish: verb
depend: verb
deprive: verb
descend: verb
describe: verb
design-verb: verb
destroy: verb
die: verb
diminish: verb | become less
dine: verb
disappear: verb
discover: verb
discuss: verb
disperse: verb | go off in different directions
do: verb | perform; not the helping verb
donate: verb
draw: verb | a picture
drink: verb
drive: verb | a vehicle
drown: verb
dye: verb
eat: verb
ebb: verb
echo-verb: verb
edit: verb
emulate: verb | follow as an example
end-verb: verb | come to an end
enter: verb
estimate: verb
evoke: verb
exaggerate: verb
examine: verb | study closely
excuse-verb: verb | justify
exist: verb | there is, there are
exit: verb
expect: verb
expire: verb | stop being valid
explain: verb
express: verb
fabricate: verb | invent in order to deceive
fail: verb | not succeed
fail-to: verb | not do what is expected
fall: verb
fall-asleep: verb
fear-verb: verb
feed: verb | give food to
feel: verb
feign: verb
fight: verb
finance-verb: verb
find: verb
finish: verb
finish-rank: verb | end a contest in a given place
fish-verb: verb | catch fish
fit: verb | suit
fix: verb | repair
flatter: verb
flicker: verb
flourish: verb
fluctuate: verb
fly: verb
follow: verb
follow-advice: verb | act on advice or rules
follow-logically: verb | be a logical consequence
forfeit: verb | lose as a penalty
forget: verb
forgive: verb
formulate: verb
frown: verb
fry: verb
fulfill: verb | an obligation
gasp: verb | draw a sudden breath
gather: verb | come together
gaze: verb
get: verb | obtain
giggle: verb
give: verb
gnaw: verb
go: verb
go-out: verb | leave home for a while
go-shopping: verb
grab: verb
grow: verb | become bigger
grow-up: verb
grumble: verb
haggle: verb
hand-out: verb | distribute
hand-verb: verb | pass to someone
hang: verb
happen: verb
harm-verb: verb
hate: verb
have: verb | possess
hear: verb
help: verb
herald: verb | be a sign of what is coming
hesitate: verb
hinder: verb
hire: verb | employ
hit: verb
hold: verb
hold-event: verb | make an event take place
honk: verb | sound a horn
huddle: verb
hug: verb
hunt: verb
hurt-injure: verb | injure
identify: verb | find out exactly what it is
ignore: verb
include: verb
influence-verb: verb
inherit: verb
insist: verb
inspire: verb
interrupt: verb | someone speaking
interview-verb: verb | as a journalist
invite: verb
iron-verb: verb | press clothes
itch: verb
keep: verb | retain
keep-store: verb | store in a place
kiss: verb
knit: verb
know: verb
know-person: verb | be acquainted with
lack: verb
lament: verb
land-verb: verb | of a plane
last-verb: verb | go on for a time
laugh: verb
lead-to: verb | have as a result
learn: verb
leave: verb | go away from
leave-behind: verb | let something stay in a place
leave-in-state: verb | cause to be in some state
lend: verb
let: verb | allow
lie: verb | be lying somewhere
like: verb | enjoy
listen: verb
live: verb | be alive or reside
lock: verb | with a key
look: verb | direct the eyes
look-for: verb
look-seem: verb | have an appearance
lose: verb
lose-game: verb | be defeated
love: verb
maintain: verb | keep in good condition
make: verb
manage: verb | succeed in doing
march-verb: verb | walk like soldiers
may: verb | possibility; also might
may-allowed: verb | permission
mean: verb | have as its meaning
measure: verb
mediate: verb
meet: verb
meet-satisfy: verb | a requirement
melt: verb | become liquid
mention: verb
misplace: verb | put somewhere and not find again
miss: verb | fail to catch, as a train
miss-event: verb | fail to attend
misunderstand: verb
move: verb | change position
multiply: verb | grow in number
must: verb | also have to
must-deduction: verb | be surely true, judging by the evidence
need: verb
neglect: verb | fail to look after
nod: verb
notice: verb
obey: verb
offend: verb
offer: verb
open: verb
order: verb | food or goods
outweigh: verb
overestimate: verb
oversee: verb
own-verb: verb
pack: verb | fill a bag for a trip
paint: verb
pass: verb | go by
pass-exam: verb | succeed in a test
pay: verb
peel: verb
perch: verb
pin-verb: verb | fasten with a pin
plan-verb: verb | intend to do
play: verb | a game
play-music: verb | an instrument
plummet: verb
plunge: verb
portray: verb
postpone: verb
pounce: verb
pound-beat: verb | of the heart
practice-verb: verb | do again and again to learn
praise: verb
prefer: verb
prepare: verb
press: verb | a button
print: verb
prolong: verb
promise: verb
pronounce: verb
protect: verb
prove: verb
provoke: verb | cause a reaction
publish: verb
pull: verb
push: verb
put: verb
rain-verb: verb
raise: verb
raise-question: verb | bring up a question
reach: verb
read: verb
realize: verb | come to understand
reassure: verb
rebuild: verb
rebuke: verb
receive: verb
recognize: verb | know someone on seeing them
recommend: verb
reduce: verb
refund-verb: verb
refuse: verb
register: verb | sign up
regret: verb
reject: verb
relax: verb
rely: verb
remain: verb
remember: verb | have or call back to mind
reminisce: verb
remove: verb
renew: verb | a document
renovate: verb
rent-verb: verb | pay to use or live in
repair: verb
repay: verb
reply: verb | to a message
report-verb: verb | give news of
require: verb
rescue: verb
resent: verb
resign: verb | give up a job
respect-verb: verb
respond: verb
return: verb
revise: verb | reconsider and change
ring-verb: verb | of a bell, phone or alarm
rise: verb
rub: verb
ruin: verb | spoil completely
rumble: verb
run: verb | on foot
run-away: verb
rush-in: verb
rustle: verb
sacrifice-verb: verb | give up for another's sake
sail: verb
save: verb | from danger
save-economize: verb | avoid wasting
save-money: verb | put money aside
say: verb
scrutinize: verb
search: verb
search-through: verb | look through a place for something
see: verb
seem: verb
sell: verb
send: verb
serve: verb | food
set-clock: verb | adjust a clock
share: verb
shave: verb
shimmer: verb
should: verb | advice
shout: verb
show: verb
shrink: verb
sigh: verb
sign: verb | write one's name on
sing: verb
singe: verb
sink-verb: verb | go down in water
sit: verb
sit-down: verb
skew: verb | distort
sleep: verb
smell: verb | give off a smell
smile: verb
snore: verb
solve: verb
sound-verb: verb | seem when heard
speak: verb
speculate: verb | make guesses
spend: verb | money
spend-time: verb | pass time
sprout: verb
squander: verb
stand: verb
stand-up: verb
stare: verb
start: verb | begin
stay: verb
steal: verb
step-verb: verb | put one's foot on
stipulate: verb
stir: verb | mix with a spoon
stop: verb | come to a halt
stop-doing: verb | cease an activity
study: verb | learn a subject
submit: verb | hand in
subsidize: verb
substantiate: verb
succeed: verb
succumb: verb | give in
suffer: verb
suffice: verb
suggest: verb | put forward as a good choice
support: verb
survive: verb
suspect: verb
swap: verb
sweep: verb | with a broom
swim: verb
take: verb
take-medicine: verb | swallow medicine
take-out: verb
take-part: verb
take-somewhere: verb | carry to a person or place
take-time: verb | require an amount of time
take-transport: verb | travel by
talk: verb | have a conversation
taste-verb: verb | try a little food
teach: verb
teem: verb
tell: verb
tell-instruct: verb | instruct someone to do something
tend: verb | be inclined to
test-verb: verb
thank: verb
think: verb
throw: verb
tidy-verb: verb
tie: verb
touch: verb
translate: verb
travel: verb
treat-medically: verb | give medical care to
trust: verb
try: verb | attempt
try-on: verb | put on clothes to see if they fit
turn: verb | rotate or change direction
turn-back: verb
turn-off: verb | switch off
turn-out: verb | prove to be so
underestimate: verb
understand: verb
unpack: verb
unplug: verb
unravel: verb | solve
update: verb
use: verb
value-verb: verb
vanish: verb
vindicate: verb | show to have been right
visit: verb
wait: verb
wake-up: verb | stop sleeping
walk: verb
want: verb
warn: verb
wash: verb
waste: verb | use badly or throw away
watch: verb | look at a movie or event
weaken: verb
wear: verb | clothes or jewelry
whisper: verb
win: verb
wish: verb | want things to be other than they are
withdraw: verb | stop taking part
wonder: verb | ask oneself
work: verb
work-function: verb | of a machine
worry: verb | be anxious
worry-someone: verb | make someone anxious
write: verb
yawn: verb
ability: noun
accident: noun | a crash or mishap
accountant: noun
accuracy: noun
address: noun | where someone lives
admirer: noun | someone secretly in love
advantage: noun
advertising: noun
advice: noun
afternoon: noun
agility: noun
agreement: noun | a written contract
airline: noun
airport: noun
alarm-clock: noun
amateur: noun
amazement: noun
amount: noun | quantity
animal: noun
ankle: noun
annex: noun | an added building
anniversary: noun
anonymity: noun
answer-noun: noun
anthology: noun
anthropology: noun
apartment: noun
apology: noun
applause: noun
apple: noun
appliance: noun | an electrical household device
applicant: noun
application: noun | a formal request
appointment: noun | an arranged time to see a doctor or official
apprentice: noun
apprenticeship: noun
april: noun
aptitude: noun
architect: noun
architecture: noun
area: noun | a part of a town or region
argument-quarrel: noun | an angry disagreement
armchair: noun
army: noun
article: noun | in a newspaper
artifact: noun | an ancient object made by people
artist: noun | one who draws or paints
assistant: noun
attention: noun
audience: noun
authenticity: noun
author: noun
back-body: noun | part of the body
backpack: noun
backup: noun | a spare copy of computer files
bag: noun | a handbag or carrying bag
baker: noun
bakery: noun
balcony: noun
bank: noun | for money
banker: noun
basement: noun
basket: noun
bathroom: noun | the room for washing
beach: noun
beard: noun
bed: noun
bedroom: noun
bee: noun
beginner: noun
beginning: noun
behavior: noun
bell: noun | a large one, in a tower
belongings: noun
bench: noun
beneficiary: noun | one who receives under a will
bestseller: noun
bicycle: noun
bill: noun | a statement of what is owed
biodiversity: noun
biology: noun
birthday: noun
blanket: noun
blister: noun
boat: noun
body: noun
bone: noun
book: noun
booking: noun
border: noun | between countries
boss: noun | the person one works for
bottle: noun
bottom: noun
bouquet: noun
bowl: noun | a deep dish
box: noun | a container
bracelet: noun
branch: noun | of a tree
bread: noun
breakfast: noun
brevity: noun
bribe: noun
bridge: noun
brochure: noun
budget: noun
building: noun
burglar: noun | one who breaks in to steal
bus: noun
butter: noun
button: noun | to press
buyer: noun
cabbage: noun
cable: noun | an electric cord
cafe: noun
cake: noun
calamity: noun
calculation: noun
campaign: noun
candidate: noun | for a job
candle: noun
canoe: noun
car: noun
carpenter: noun
carrot: noun
case: noun | circumstance
castle: noun
cat: noun
cave: noun
ceiling: noun
celebrity: noun | a famous person
cellar: noun
cello: noun
century: noun
chair: noun
change-noun: noun | becoming different
chapter: noun
character-story: noun | a person in a story
cheese: noun
cherry: noun
chess: noun
child: noun
chimney: noun
chocolate: noun
circle: noun | the shape
claim-noun: noun | an assertion
classroom: noun
client: noun
climate: noun
clinic: noun
clock: noun
closet: noun | a cupboard for clothes
closing-time: noun
coal: noun
coast: noun
coat: noun | an overcoat
coffee: noun
cold-noun: noun | low temperature
collaboration: noun
collapse-noun: noun | total failure
colleague: noun
collection: noun
color: noun
commodity: noun | a thing bought and sold
communication: noun
community: noun
companionship: noun | being with others
company: noun | a business
compensation: noun | money for a loss
competition: noun | a contest
complaint: noun
concern: noun | something one cares about
concert: noun
conductor: noun | of an orchestra
conference: noun
conference-room: noun
confidence: noun | belief in oneself
conjecture: noun
consternation: noun
constraint: noun
consultation: noun | asking others for their views
contest: noun
contract: noun
contractor: noun
cook-noun: noun
cookie: noun
cooking: noun | the activity
copy: noun | one specimen of a text
copy-imitation: noun | an imitation
corner: noun | where two streets meet
corporation: noun
correlation: noun
cost-noun: noun
cottage: noun | a small country house
counsel: noun | advice
country: noun | a nation
countryside: noun
course-direction: noun | the way something develops
criterion: noun
critic: noun | one who writes reviews
criticism: noun
crowd: noun
crumb: noun
cup: noun
curator: noun | in a museum
current-water: noun | flow of a river
curtain: noun
customer: noun
cyclist: noun
damage: noun
data: noun
date: noun | a day of the calendar
daughter: noun
dawn: noun
day: noun
daytime: noun
debt: noun
decade: noun
deceit: noun
decision: noun
degree: noun | extent
delay: noun
delivery: noun | of goods
demolition: noun
dentist: noun
deposit: noun | money paid in advance
derision: noun
desert: noun
design: noun | how a thing is planned and looks
desire: noun
desk: noun
dessert: noun
diagram: noun
difference: noun
dinner: noun | the evening meal
diploma: noun
director: noun | head of an organization
discount: noun
discovery: noun
dishes: noun | plates and pots
dismay: noun
dispute: noun
doctor: noun | a physician
document: noun
dog: noun
doll: noun
door: noun
doubt-noun: noun
draft: noun | an early version of a text
drawback: noun
drawing: noun | a drawn picture
dress: noun | a woman's garment
driver: noun
drought: noun
drudgery: noun
duty: noun | what one must do
eagle: noun
ear: noun
economy: noun | of a country
editor: noun | of books
egg: noun
electricity: noun
elephant: noun
elevator: noun
embassy: noun
employee: noun
employer: noun
end: noun
ending: noun | of a song or story
energy: noun | vigor or power
engine: noun
engineer: noun
english: noun | the language
entrance: noun | the way into a building
envelope: noun
environment: noun | the natural world
equipment: noun
evening: noun
evidence: noun
exam: noun
exhibition: noun
experience: noun
experiment: noun
expert: noun
explanation: noun
explosion: noun
extent: noun | how far something is true
extinction: noun
eye: noun
fabric: noun | cloth
face: noun
fact: noun
factory: noun
fame: noun
family: noun
farm: noun
father: noun
fatigue: noun
fear: noun
fence: noun
ferry: noun
festival: noun
fever: noun
field: noun | farmland
figure-number: noun | a number in a report
figure-person: noun | a human shape
final-match: noun | the last game of a competition
finger: noun
fire-blaze: noun | a fire that destroys things
firefighter: noun
fireplace: noun
fish: noun | the animal, also as food
flattery: noun
flavor: noun
flaw: noun | of character
flight: noun | a trip by plane
flood: noun
flower: noun
flute: noun
fog: noun
food: noun
food-additive: noun
foot: noun
forecast: noun | of the weather
fossil: noun
fountain: noun | in a square or park
friday: noun
fridge: noun
friend: noun
friendship: noun
fruit: noun
frustration: noun
frying-pan: noun
furniture: noun
future: noun
gale: noun
gallery: noun | for art
garage: noun
garden: noun
gardener: noun
garlic: noun
gate: noun
gem: noun
genius: noun | a person
gift: noun
glasses: noun | for the eyes
glove: noun
goalkeeper: noun
goods: noun | things for sale
goose: noun
gourmet: noun
graduation: noun | finishing a university course
grass: noun
grievance: noun
guest: noun
guidebook: noun | for travelers
guitar: noun
gym: noun
habit: noun
hand: noun
happiness: noun
harbor: noun
hat: noun
head: noun
headline: noun
heart: noun
heating: noun
hedge: noun | a row of bushes
helicopter: noun
helmet: noun
help-noun: noun | assistance
hero: noun | the main character of a story
hero-brave: noun | one admired for a brave act
heroine: noun | main female character
highway: noun
hill: noun
holiday: noun | a public day off
home: noun | where one lives
honey: noun
hospital: noun
hostel: noun | cheap lodging for travelers
hotel: noun
hour: noun
house: noun | the building
hunger: noun
husband: noun
hypothesis: noun
ice: noun
ice-cream: noun
idea: noun
idiosyncrasy: noun
illness: noun
income: noun
infection: noun
ingredient: noun
inheritance: noun
injustice: noun
insect: noun
inside: noun
inspection: noun
instrument: noun | musical
insurance: noun
intention: noun
interest-money: noun | charged on a loan
intermediary: noun
intuition: noun
investigation: noun
investor: noun
invoice: noun
iron: noun | the metal
island: noun
itinerary: noun | a planned route
jacket: noun
jam: noun | made of fruit
jargon: noun
jazz: noun
job: noun
job-interview: noun | a talk with someone who applies for a job
journalism: noun
journalist: noun
journey: noun
joy: noun
judge-contest: noun | of a competition
judgment: noun | the ability to decide well
juice: noun
key: noun | for a lock
kind: noun | sort
kitchen: noun
kitten: noun
knack: noun
knife: noun
laboratory: noun
lack-noun: noun
ladder: noun
lake: noun
landlady: noun | a woman who rents out a home
landlord: noun | one who rents out a home
language: noun
lap: noun | the thighs of a seated person
laptop: noun
lawyer: noun
leak-noun: noun | water escaping from a pipe
lease: noun | a rental contract
lecture: noun
lesson: noun
letter: noun | sent by mail
lettuce: noun
library: noun
life: noun
light: noun | what the sun gives
light-lamp: noun | an electric light
lighting: noun | the lamps of a place
likelihood: noun
list: noun
loan: noun | money borrowed
logo: noun
loss: noun
luck: noun
luggage: noun
malfunction: noun
malice: noun
man: noun
manager: noun
manufacturer: noun
manuscript: noun | an author's unpublished text
map: noun | of a town or country
marathon: noun
mark: noun | a stain or trace
market: noun | where food and goods are sold
marriage: noun | married life
masterpiece: noun
material: noun
matter: noun | an affair
meadow: noun
meal: noun
meaning: noun
meat: noun
mechanic: noun
mechanism: noun
medal: noun
medication: noun
medicine: noun | what one takes when sick
meeting: noun | at work
melody: noun
memory: noun
memory-recollection: noun | something remembered
menu: noun | in a restaurant
merger: noun | of companies
merit: noun | good qualities
message: noun
method: noun
methodology: noun
microscope: noun
middle: noun
midnight: noun
milk: noun
mill: noun | where grain is ground
millionaire: noun
mind: noun
minute: noun
mirror: noun
mistake: noun
misunderstanding: noun
mixture: noun
model-original: noun | the real person behind a character
moment: noun
monday: noun
money: noun
month: noun
moonlight: noun
morning: noun
mother: noun
motorcycle: noun
mountain: noun
mountaineer: noun
mouse: noun | the animal
mouth: noun
movie: noun
museum: noun
mushroom: noun
music: noun
musical-instrument: noun
mystery: noun
name: noun
nap: noun | a short sleep by day
necessity: noun
necklace: noun
neighbor: noun
neighborhood: noun | a part of a town
news: noun
newspaper: noun
night: noun
noise: noun | a sound
noon: noun
north: noun
nose: noun
nostalgia: noun
note: noun | a short written message
novel: noun
number: noun | as of a seat or phone
nurse: noun
object: noun | a thing
obligation: noun
ocean: noun
offer-noun: noun
office: noun
old-age: noun
older-brother: noun
olive: noun
onion: noun
opinion: noun
optimist: noun
option: noun
orchard: noun
orchestra: noun
origin: noun
outcome: noun
outset: noun | the very beginning
outside: noun
owl: noun
package: noun | a parcel
page: noun
pain: noun
painting: noun | a picture
pan: noun | for frying
pancake: noun
panorama: noun
parasite: noun
parent: noun | a mother or father
park: noun | a public garden
parrot: noun
part: noun
participant: noun
party: noun | a celebration
party-contract: noun | a side in a contract
passenger: noun
passport: noun
past-noun: noun
pasta: noun
path: noun | for walking
patience: noun
patient: noun | of a doctor
payment: noun
peach: noun
peanut: noun
pear: noun
peasant: noun
pedestrian: noun
pencil: noun
peninsula: noun
pension: noun | money paid in retirement
people: noun
person: noun
pessimist: noun
pharmacy: noun
philanthropist: noun
phone: noun
photo: noun
piano: noun
picnic: noun
pie: noun | a baked dish with a filling
piece: noun | a portion
pigeon: noun
pill: noun
pine-tree: noun
pineapple: noun
pizza: noun
place: noun
plan: noun
plane: noun | an airplane
planet: noun
plant: noun | a living thing
plastic: noun | the material
plate: noun | to eat from
platform: noun | at a station
plumber: noun
plumbing: noun | a building's water pipes
population: noun
porch: noun | a covered entrance to a house
portrait: noun | a picture or description of a person
possibility: noun
postcard: noun
posterity: noun
pot: noun | for cooking
potato: noun
precision: noun
preconception: noun
predecessor: noun | in a job
presentation: noun | a talk to an audience
price: noun
printer: noun | the machine
prize: noun
problem: noun
procedure: noun
profession: noun
professional-noun: noun
professor: noun
profit: noun
profitability: noun
progress: noun | improvement
project: noun
proof: noun
proposal: noun | a suggested plan
proposition: noun | a business offer
publisher: noun
pumpkin: noun
puppy: noun
purpose: noun
qualm: noun
queen: noun
question: noun | something asked
radiator: noun | heats a room
rain: noun
rainbow: noun
raincoat: noun
reader: noun
reason: noun
reassurance: noun | comfort that removes worry
receipt: noun
recipe: noun
recluse: noun
reconciliation: noun
refrigerator: noun
refund: noun | money paid back
region: noun
remark: noun
remorse: noun
removal: noun
rent-noun: noun | money paid for a home
repair-noun: noun
report: noun | a written account
reproach: noun
requirement: noun
research: noun
researcher: noun
resemblance: noun
reservation: noun | a booking
resident: noun
resilience: noun | ability to recover from hardship
resource: noun
restaurant: noun
restoration: noun | of a building
restroom: noun | a public toilet
result: noun
rice: noun | cooked, as food
rift: noun | a break in relations
right-entitlement: noun | what one is entitled to
ring: noun | jewelry
risk: noun
river: noun
road: noun
rock: noun | a stone
room: noun | in a home
roommate: noun
route: noun
routine: noun
rug: noun
rule: noun
rumor: noun
runner: noun
sacrifice: noun | giving up something valued
safety: noun
sailor: noun
salad: noun
salary: noun
sale: noun | the act of selling
salt: noun
sample: noun
sandal: noun
sandwich: noun
sarcasm: noun
saturday: noun
sauce: noun
savings: noun | money saved
scarf: noun | for the neck
schedule: noun | working hours and appointments
scholarship: noun | money for study
school: noun
science: noun
scientist: noun
scooter: noun | a light motorcycle
screenplay: noun
seat: noun | a place to sit
second-time: noun | part of a minute
seed: noun
seedling: noun
seller: noun
seminar: noun
sequel: noun
service-transport: noun | regular trips on a route
setback: noun
shame: noun
share-stock: noun | in a company
shelf: noun
shift: noun | a period of work
ship: noun
shirt: noun
shoe: noun
shoelace: noun
shower: noun | the fixture for washing
side: noun
side-effect: noun
silence: noun
silhouette: noun
simplicity: noun
situation: noun
sketch: noun | a quick drawing
sketchbook: noun
sleep-noun: noun
slice: noun
smell-noun: noun
smile-noun: noun
snail: noun
snowstorm: noun
soap: noun
soccer: noun | association football
sofa: noun
soil: noun
solitude: noun
solution: noun | to a problem
son: noun
song: noun
sorrow: noun
soul: noun
soup: noun
south: noun
souvenir: noun
species: noun
specimen: noun | a scientific sample
speech: noun | a prepared talk
spelling: noun
spice: noun
spider: noun
spontaneity: noun
spoon: noun
spoonful: noun
spring: noun | the season
stain: noun | a dirty mark
staircase: noun
stairs: noun
stamina: noun
star: noun
state: noun | condition
station: noun | for trains
steel: noun
stew: noun | a slowly cooked dish
stomachache: noun
store: noun | a shop
storm: noun
story: noun | a tale
stove: noun
stranger: noun
street: noun
strength: noun
stress: noun | mental strain
strong-point: noun | what one is good at
student: noun | at a university
studio: noun | a designer's workplace
study-noun: noun | a piece of research
subordinate: noun
subsidy: noun
subtitle: noun | text under a movie
suburb: noun
success: noun
sugar: noun
suit: noun | a jacket with matching trousers
suitcase: noun
summer: noun
summit: noun | of a mountain
sunday: noun
sunrise: noun
sunset: noun
supplier: noun
suspension: noun | a temporary stop
sweater: noun
synopsis: noun
table: noun | furniture
tactic: noun
talent: noun
task: noun
taxi: noun
tea: noun
teacher: noun
tear: noun | from the eye
technical-drawing: noun | an engineer's plan
telescope: noun
temptation: noun
tenacity: noun
tenant: noun
tennis: noun
terms: noun | the conditions of a deal
terrace: noun
terrain: noun
theater: noun
theory: noun
thermometer: noun
thesis: noun | a long paper for a degree
thief: noun
thing: noun
thirst: noun
ticket: noun | for travel or entry
tide: noun
time: noun | what clocks measure
time-occasion: noun | as in three times
times-period: noun | a period of life, as in hard times
timidity: noun
tomato: noun
tone: noun | manner of speaking
top: noun
tourist: noun
towel: noun
town: noun
traffic: noun | vehicles on the roads
traffic-light: noun
train: noun | on a railroad
tram: noun
traveler: noun
tree: noun
trifle: noun | an unimportant thing
trip: noun | a journey
truck: noun
trust-noun: noun
truth: noun
tuesday: noun
tulip: noun
tunnel: noun
umbrella: noun
university: noun
use-benefit: noun | the good that something does
vaccine: noun
valley: noun
value: noun
van: noun | a vehicle for goods
vase: noun
vegetable: noun
vegetation: noun
ventilation: noun
verge: noun | the point just before something happens
vicinity: noun
village: noun
villager: noun
vinegar: noun
violet: noun | the flower
violin: noun
virtuoso: noun
visa: noun
visit-noun: noun
visitor: noun
voice: noun
volcano: noun
volunteer: noun
wage: noun
wait-noun: noun
waiter: noun
walk-noun: noun | a stroll
wallet: noun
warning: noun
washing-machine: noun
watch-noun: noun | worn on the wrist
water: noun
waterfall: noun
waterfront: noun
wave: noun
way: noun | manner
way-route: noun | the route to a place
website: noun
wedding: noun
wedding-dress: noun
weed: noun | an unwanted wild plant
week: noun
whale: noun
wheat: noun
wife: noun
wildflower: noun
wind: noun
window: noun
winner: noun
winter: noun
woman: noun
wood: noun | the material
word: noun
work-noun: noun
worker: noun
workshop: noun | a room for making things
world: noun
wound: noun | an injury
wrist: noun
writer: noun
yacht: noun
year: noun
yoga: noun
younger-sister: noun
youth: noun | the time of being young
zoology: noun
able: adj
absurd: adj
accustomed: adj
additional: adj
affordable: adj
afraid: adj
aghast: adj
allergic: adj
alone: adj | with no one else
ancient: adj
annual: adj
antique: adj
apprehensive: adj
arduous: adj
asleep: adj
astonished: adj
austere: adj | plain and severe
averse: adj
bad: adj
beautiful: adj
big: adj
black: adj
blue: adj | the ordinary or darker blue
brave: adj
bright: adj | full of light
brown: adj
bureaucratic: adj
busy: adj
callous: adj
candid: adj
certain: adj | sure
cheap: adj
chilly: adj
clean: adj | not dirty
clear: adj | evident
close-adj: adj | near; of a friend, intimate
closed: adj
coastal: adj
cognitive: adj
cold: adj | low in temperature
comfortable: adj
conciliatory: adj
conscientious: adj
contemporary: adj | of the present day
contractual: adj
convenient: adj
convinced: adj
correct: adj
counterproductive: adj
cozy: adj
credible: adj
crowded: adj
curious: adj | eager to know
cynical: adj
daily: adj
dangerous: adj
daunting: adj
dear: adj | loved
delicious: adj
delighted: adj
demanding: adj | expecting a lot of others
dense: adj
derelict: adj
detailed: adj
detrimental: adj
different: adj | not alike
difficult: adj
disparaging: adj
distant: adj
dry: adj
durable: adj
easy: adj
eccentric: adj
elaborate: adj | detailed and carefully made
elated: adj
elderly: adj
elegant: adj
embarrassed: adj
eminent: adj
empty: adj
energetic: adj
enormous: adj
entitled: adj | having a right
ephemeral: adj
ethical: adj
exhausted: adj
exhausting: adj
expensive: adj
experienced: adj
extra: adj | additional
fake: adj
familiar: adj | well known
famous: adj
fascinating: adj
faulty: adj | not working properly
favorite: adj
ferocious: adj
financial: adj
fine-acceptable: adj | good enough
first: adj
fixed: adj | not varying
flexible: adj
forgetful: adj
forlorn: adj
formal: adj | official
former-first: adj | the first of two mentioned
formidable: adj | impressively large
free-of-charge: adj | costing nothing
fresh: adj
fried: adj
full: adj
furious: adj
future-adj: adj
generous: adj
gentle: adj
genuine: adj
glad: adj
gloomy: adj | in a low mood
good: adj
great-degree: adj | large in degree
green: adj
haphazard: adj
happy: adj
harmless: adj
haughty: adj
heavy: adj | in weight
heavy-intense: adj | of rain
helpful: adj
heroic: adj
high: adj
horrible: adj
hostile: adj
hot: adj
huge: adj
human: adj
hungry: adj
icy: adj | very cold
immense: adj
impeccable: adj
imperceptible: adj
impossible: adj
independent: adj
indignant: adj
inexcusable: adj
infallible: adj
ingenious: adj
inscrutable: adj
insensitive: adj | tactless
insightful: adj
ironic: adj
isolated: adj | cut off
knowledgeable: adj
large: adj
last: adj | final
last-previous: adj | the one before this, as in last week
lasting: adj
late: adj | not on time
latter: adj | the second of two mentioned
lazy: adj
likely: adj
limitless: adj
local: adj
lonely: adj
long: adj
lost: adj | unable to find the way
loud: adj
low: adj
ludicrous: adj
lyrical: adj
magnanimous: adj
magnificent: adj
main: adj
married: adj
meager: adj
medieval: adj
melancholy: adj
meteorological: adj
methodical: adj
meticulous: adj
mild: adj | not severe
mistaken: adj
modern: adj
modest-small: adj | not large in amount
monotonous: adj
monthly: adj
naive: adj
narrow: adj
near-adj: adj | not far
necessary: adj
negligible: adj
new: adj
next: adj | the following
nice: adj | pleasant, attractive
noisy: adj
numb: adj
obliged: adj | having a duty
offended: adj
old: adj
only-adj: adj | sole
optimistic: adj
opulent: adj
orange-color: adj | the color
ornate: adj
outmoded: adj
painstaking: adj
paramount: adj
perceptive: adj
perfect: adj
phenomenal: adj
plain: adj | simple, undecorated
plausible: adj
pleasant: adj
poisonous: adj
popular: adj
possible: adj
precious: adj
prestigious: adj
profound: adj
prohibitive: adj | too high to pay
prone: adj | likely to suffer from
proud: adj
public: adj
punctual: adj
quiet: adj
rare: adj | uncommon
raw: adj | not cooked
ready: adj
realistic: adj
reasonable: adj | fair, as of a price
red: adj
refreshing: adj
regular: adj
reliable: adj
relieved: adj
remarkable: adj
resounding: adj
retired: adj
rickety: adj
right-person: adj | correct in one's opinion
rural: adj
safe: adj | not dangerous
salty: adj
same: adj
sarcastic: adj
satisfied: adj
scared: adj
second: adj | after the first
sedentary: adj
sensible: adj
sentimental: adj | to do with feelings
serious: adj
sharp: adj | of a blade
short: adj
sick: adj | ill
small: adj
smooth: adj | without lumps
soft: adj | to the touch
solar: adj
sole: adj | the only
solitary: adj
spacious: adj
spare: adj | kept in reserve
special: adj
spicy: adj | hot in taste
spontaneous: adj
steep: adj
still-motionless: adj | not moving
strange: adj
stray: adj | homeless, of an animal
stressful: adj
strict: adj
stringent: adj
structural: adj
stuffy: adj | lacking fresh air
suburban: adj
superficial: adj
superfluous: adj
surprised: adj
tacit: adj
tactful: adj
talented: adj
tall: adj | of a person
technical: adj
tedious: adj
third: adj
thoughtful: adj | considerate
timid: adj
tiny: adj
tired: adj
touched: adj | emotionally moved
tranquil: adj
treacherous: adj | with hidden dangers
true: adj
unable: adj
unaware: adj
uncanny: adj
unemployed: adj
unequivocal: adj
unexpected: adj
unlikely: adj
unnerving: adj
unusual: adj
upset: adj | unhappy or hurt
urban: adj
urgent: adj
useful: adj
useless: adj
warm: adj
wary: adj
wealthy: adj
well-paid: adj
white: adj
whole: adj
wild: adj | living in nature
wise: adj
wooden: adj
worth: adj | deserving
young: adj
abroad: adv
admittedly: adv
again: adv
ahead: adv
all-the-more: adv
almost: adv
already: adv
always: adv
anyway: adv | in any case
at-first: adv
at-least: adv
at-that-time: adv
away: adv
back: adv | to where it was
barely: adv | only just
beforehand: adv
bravely: adv
by-mistake: adv
calmly: adv
carefully: adv
clearly: adv | so as to be easily heard or understood
completely: adv
confidently: adv
constantly: adv
correctly: adv
desperately: adv | very badly
differently: adv
diligently: adv
earlier: adv
early: adv | before the usual time
easily: adv
enormously: adv
entirely: adv
eventually: adv
ever: adv
everywhere: adv
exactly: adv
far: adv
fiercely: adv
finally: adv | at last
first-adv: adv | before anything else
first-time: adv | for the first time
fluently: adv
for-free: adv
formerly: adv
frankly: adv
generally: adv | in most cases
generously: adv
gently: adv
gladly: adv
happily: adv | contentedly
hard-adv: adv | with great effort
hardly: adv | only just
hardly-ironic: adv | scarcely, meaning not really
heavily: adv | hard, as of rain
here: adv
high-adv: adv | far above the ground
hysterically: adv
immediately: adv
in-detail: adv
in-person: adv
incidentally: adv | by the way
indefinitely: adv
inside-adv: adv
instinctively: adv
irrevocably: adv
just: adv | a moment ago
last-night: adv
late-adv: adv | after the right or usual time
later: adv
legally: adv
long-ago: adv
long-time: adv | for a long time
loudly: adv
necessarily: adv
nervously: adv
never: adv
nevertheless: adv
normally: adv
notoriously: adv
now: adv
of-course: adv
often: adv
on-reflection: adv | after thinking again
on-time: adv
once: adv | one time
once-formerly: adv | at some time in the past
one-day: adv | on some day, in a story
online: adv
outdoors: adv
outside-adv: adv
overnight: adv | in one night
patiently: adv
perhaps: adv
precisely: adv
probably: adv
proudly: adv
quickly: adv
quietly: adv
quite-possibly: adv
rarely: adv
rather: adv | to some degree
really: adv
reluctantly: adv
respectively: adv
right-direction: adv | to the right, not left
secretly: adv
seldom: adv
significantly: adv
silently: adv | without a word
simply: adv | merely
slightly: adv
slowly: adv
smugly: adv
sometimes: adv
somewhat: adv
soon: adv
still: adv | even now
substantially: adv
suddenly: adv
sufficiently: adv
surreptitiously: adv
terribly: adv | extremely
there: adv
today: adv
together: adv
tomorrow: adv
tonight: adv
twice: adv
unfortunately: adv
unusually: adv
upstairs: adv
usually: adv
warmly: adv | with affection
well: adv | in a good way
wholly: adv
wistfully: adv
yesterday: adv
yet: adv | so far, as in not yet
