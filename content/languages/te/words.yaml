mia: మియా
ms-novak: నోవాక్ గారు
nina: నీనా
sara: సారా
leo: లియో
mr-silva: సిల్వా గారు
omar: ఒమర్
tom: టామ్
cairo: కైరో
canada: కెనడా
india: భారతదేశం
paris: పారిస్
tokyo: టోక్యో
a-few: కొన్ని
a-little: కొంచెం
about: గురించి
about-to: ఇంకాసేపట్లో
across: అడ్డంగా
after: తర్వాత
against: ఎదురుగా
ago: క్రితం
all: అన్నీ
along: వెంట
also: కూడా
although: అయినా
among: మధ్య
and: మరియు
any: ఏదైనా
anyone: ఎవరైనా
anything: ఏదైనా
anything-but: అస్సలు కాదు
around: చుట్టూ
as: లాగా
as-if: అన్నట్టు
as-long-as: అయితే చాలు
as-soon-as: వెంటనే
at: దగ్గర
because: ఎందుకంటే
because-of: వల్ల
before: ముందు
behind: వెనుక
between: మధ్య
both: రెండూ
but: కానీ
but-rather: అలా కాక
by: చేత
congratulations: అభినందనలు
despite: అయినప్పటికీ
down: కిందికి
during: సమయంలో
each-other: ఒకరినొకరు
eight: ఎనిమిది
either: గానీ
enough: తగినంత
even: కూడా
even-if: అయినా సరే
every: ప్రతి
everyone: అందరూ
everything: అంతా
excuse-me: ఏమండీ
far-from: కాదు సరికదా
few: కొద్ది
five: ఐదు
for: కోసం
for-duration: పాటు
forty: నలభై
four: నాలుగు
from: నుంచి
he: అతను
her: ఆమె
his: అతని
how: ఎలా
how-long: ఎంతకాలం
how-many: ఎన్ని
how-much: ఎంత
however: అయితే
i: నేను
if: ఒకవేళ
in: లో
in-accordance-with: ప్రకారం
in-case: ఏమోనని
in-front: ముందు
in-terms-of: పరంగా
in-view-of: దృష్ట్యా
instead-of: బదులు
into: లోకి
it: అది
its: దాని
judging-by: బట్టి చూస్తే
just-as: ఎలాగైతే
least: అతి తక్కువ
less: తక్కువ
let-alone: సంగతి అటుంచి
like-similar: లాంటి
little-amount: తక్కువ
many: చాలా
million: పది లక్షలు
more: ఎక్కువ
most: అత్యంత
much: చాలా
my: నా
near: దగ్గర
neither: గానీ
next-to: పక్కన
nine: తొమ్మిది
no: కాదు
no-matter: ఏమైనా సరే
no-sooner: అయిందో లేదో
nobody: ఎవరూ
none: ఏదీ లేదు
nor: గానీ
not: కాదు
nothing: ఏమీ
oclock: గంటలు
of: యొక్క
on: మీద
on-condition-that: షరతు మీద
one: ఒక
one-general: ఎవరైనా
only: మాత్రమే
or: లేదా
other: వేరే
otherwise: లేకపోతే
our: మా
out: బయటకు
outside-of: బయట
over: పైన
owing-to: కారణంగా
own: సొంత
please: దయచేసి
plenty: బోలెడు
provided-that: అయితేనే
self: తాను
several: అనేక
she: ఆమె
since: నుంచి
six: ఆరు
so: అందుకే
so-degree: అంత
so-that: కోసం
some: కొంత
someone: ఎవరో
something: ఏదో
sorry: క్షమించండి
such: అలాంటి
ten: పది
than: కంటే
thank-you: ధన్యవాదాలు
that: ఆ
that-clause: అని
their: వాళ్ళ
then: తర్వాత
they: వాళ్ళు
thirty: ముప్పై
this: ఈ
three: మూడు
through: గుండా
throughout: అంతసేపూ
thus: అలాగే
to: కు
too: మరీ
toward: వైపు
twelve: పన్నెండు
twenty: ఇరవై
two: రెండు
under: కింద
unless: తప్ప
until: వరకు
up: పైకి
very: చాలా
we: మేము
what: ఏమిటి
whatever: ఏదైనా
when: ఎప్పుడు
when-link: అప్పుడు
where: ఎక్కడ
where-from: ఎక్కడి నుంచి
where-link: ఎక్కడైతే
where-to: ఎక్కడికి
whereas: మాత్రం
wherever: ఎక్కడైనా
whether: అవునో కాదో
which: ఏ
whichever: ఏదైనా
while: ఉండగా
who: ఎవరు
whoever: ఎవరైనా
whose: ఎవరి
whose-link: ఎవరిదైతే
why: ఎందుకు
with: తో
with-all-due-respect: మరోలా అనుకోకండి
with-regard-to: సంబంధించి
within: లోపు
without: లేకుండా
yes: అవును
you: నువ్వు
you-plural: మీరు
your: నీ
abhor: అసహ్యించుకోవడం
accept: అంగీకరించడం
accrue: జమ కావడం
act: వ్యవహరించడం
add: కలపడం
adhere: కట్టుబడి ఉండటం
admire: మెచ్చుకోవడం
admit: ఒప్పుకోవడం
adore: ఎంతో ఇష్టపడటం
affect: ప్రభావితం చేయడం
afford: కొనగలగడం
agree-consent: ఒప్పుకోవడం
alleviate: తగ్గించడం
allot: కేటాయించడం
analyze: విశ్లేషించడం
announce: ప్రకటించడం
answer: జవాబివ్వడం
apologize: క్షమాపణ చెప్పడం
appear: కనిపించడం
appreciate: కృతజ్ఞత చూపడం
argue: గొడవపడటం
arise: తలెత్తడం
arrest: అరెస్టు చేయడం
arrive: చేరుకోవడం
ask: అడగడం
ask-for: అడగడం
ask-request: అడగడం
attack: దాడి చేయడం
attend: హాజరు కావడం
attract: ఆకర్షించడం
automate: యాంత్రీకరించడం
avoid: మానేయడం
babysit: పిల్లలను చూసుకోవడం
bake: బేక్ చేయడం
bark: మొరగడం
be: ఉండటం
become: అవడం
beg: బతిమాలడం
begin: మొదలుపెట్టడం
believe: నమ్మడం
belong: చెందడం
bequeath: రాసివ్వడం
blame: నిందించడం
blow: వీచడం
boil: ఉడకబెట్టడం
book-verb: బుక్ చేయడం
borrow: అరువు తీసుకోవడం
break-down: పాడవడం
break-intransitive: విరగడం
bring: తేవడం
brood: మథనపడటం
build: నిర్మించడం
burn: మాడ్చడం
burn-intransitive: మాడటం
buy: కొనడం
call: ఫోన్ చేయడం
call-name: అనడం
calm-verb: శాంతపరచడం
can: గలగడం
cancel: రద్దు చేయడం
carry: మోయడం
catch: పట్టుకోవడం
catch-fire: అంటుకోవడం
catch-transport: అందుకోవడం
cause: కలిగించడం
celebrate: జరుపుకోవడం
change: మార్చడం
change-intransitive: మారడం
change-mind: మనసు మార్చుకోవడం
charge-battery: ఛార్జ్ చేయడం
cheat-swindle: మోసం చేయడం
check: సరిచూడటం
chew: నమలడం
choose: ఎంచుకోవడం
chop: తరగడం
clap: చప్పట్లు కొట్టడం
clean-verb: శుభ్రం చేయడం
clear-disperse: తొలగడం
climb: ఎక్కడం
close: మూయడం
clutch: గట్టిగా పట్టుకోవడం
collaborate: కలిసి పనిచేయడం
collect: సేకరించడం
collide: ఢీకొనడం
come: రావడం
commute: ఆఫీసుకు వెళ్ళిరావడం
compare: పోల్చడం
complain: ఫిర్యాదు చేయడం
complicate: జటిలం చేయడం
comply: పాటించడం
concede: ఒప్పుకోవడం
concentrate: దృష్టి పెట్టడం
conclude: తేల్చడం
condone: ఉపేక్షించడం
confess: ఒప్పుకోవడం
confide: మనసు విప్పి చెప్పడం
confirm: నిర్ధారించడం
confuse-mix-up: పొరబడటం
consider: పరిశీలించడం
consider-regard: భావించడం
consult: సంప్రదించడం
contain: కలిగి ఉండటం
continue: కొనసాగించడం
cook: వండటం
cooperate: సహకరించడం
cost: ఖర్చవడం
cough: దగ్గడం
crawl: పాకడం
create: సృష్టించడం
creep: మెల్లగా నడవడం
criticize: విమర్శించడం
cross: దాటడం
cry: ఏడవడం
cut: కోయడం
damage-verb: దెబ్బతీయడం
dance: డాన్స్ చేయడం
daydream: పగటికలలు కనడం
deceive: మోసం చేయడం
decide: నిర్ణయించడం
decline: తిరస్కరించడం
decorate: అలంకరించడం
deliver: డెలివరీ చేయడం
demand: డిమాండ్ చేయడం
demolish: కూల్చడం
depend: ఆధారపడటం
deprive: దూరం చేయడం
descend: దిగడం
describe: వర్ణించడం
design-verb: రూపొందించడం
destroy: నాశనం చేయడం
die: చనిపోవడం
diminish: తగ్గడం
dine: భోజనం చేయడం
disappear: మాయమవడం
discover: కనుగొనడం
discuss: చర్చించడం
disperse: చెదిరిపోవడం
do: చేయడం
donate: విరాళంగా ఇవ్వడం
draw: గీయడం
drink: తాగడం
drive: నడపడం
drown: మునిగిపోవడం
dye: రంగు అద్దడం
eat: తినడం
ebb: తగ్గుముఖం పట్టడం
echo-verb: ప్రతిధ్వనించడం
edit: సంపాదకత్వం వహించడం
emulate: ఆదర్శంగా తీసుకోవడం
end-verb: ముగియడం
enter: ప్రవేశించడం
estimate: అంచనా వేయడం
evoke: మేల్కొలపడం
exaggerate: అతిగా చెప్పడం
examine: పరిశీలించడం
excuse-verb: సమర్థించడం
exist: ఉండటం
exit: బయటకు వెళ్ళడం
expect: ఆశించడం
expire: గడువు ముగియడం
explain: వివరించడం
express: వ్యక్తం చేయడం
fabricate: కల్పించడం
fail: విఫలమవడం
fail-to: విఫలమవడం
fall: పడటం
fall-asleep: నిద్రపోవడం
fear-verb: భయపడటం
feed: తిండి పెట్టడం
feel: అనిపించడం
feign: నటించడం
fight: పోరాడటం
finance-verb: నిధులు సమకూర్చడం
find: కనుక్కోవడం
finish: పూర్తి చేయడం
finish-rank: నిలవడం
fish-verb: చేపలు పట్టడం
fit: సరిపోవడం
fix: సరిచేయడం
flatter: పొగడటం
flicker: మిణుకుమిణుకుమనడం
flourish: ఏపుగా పెరగడం
fluctuate: హెచ్చుతగ్గులకు లోనవడం
fly: ఎగరడం
follow: అనుసరించడం
follow-advice: పాటించడం
follow-logically: తేలడం
forfeit: కోల్పోవడం
forget: మర్చిపోవడం
forgive: క్షమించడం
formulate: పేర్కొనడం
frown: ముఖం చిట్లించడం
fry: వేయించడం
fulfill: నెరవేర్చడం
gasp: నోరెళ్ళబెట్టడం
gather: గుమిగూడటం
gaze: చూస్తూ ఉండిపోవడం
get: పొందడం
giggle: కిసుక్కున నవ్వడం
give: ఇవ్వడం
gnaw: కొరకడం
go: వెళ్ళడం
go-out: బయటకు వెళ్ళడం
go-shopping: షాపింగ్‌కు వెళ్ళడం
grab: పట్టుకోవడం
grow: పెరగడం
grow-up: పెరగడం
grumble: సణగడం
haggle: బేరమాడటం
hand-out: పంచడం
hand-verb: అందించడం
hang: వేలాడటం
happen: జరగడం
harm-verb: హాని చేయడం
hate: అసహ్యించుకోవడం
have: కలిగి ఉండటం
hear: వినిపించడం
help: సహాయం చేయడం
herald: ముందుగా సూచించడం
hesitate: తటపటాయించడం
hinder: అడ్డుకోవడం
hire: నియమించడం
hit: కొట్టడం
hold: పట్టుకోవడం
hold-event: నిర్వహించడం
honk: హారన్ కొట్టడం
huddle: ముడుచుకుని కూర్చోవడం
hug: కౌగిలించుకోవడం
hunt: వేటాడటం
hurt-injure: గాయపరచడం
identify: గుర్తించడం
ignore: విస్మరించడం
include: కలిసి ఉండటం
influence-verb: ప్రభావితం చేయడం
inherit: వారసత్వంగా పొందడం
insist: పట్టుబట్టడం
inspire: స్ఫూర్తినివ్వడం
interrupt: అడ్డు తగలడం
interview-verb: ఇంటర్వ్యూ చేయడం
invite: పిలవడం
iron-verb: ఇస్త్రీ చేయడం
itch: దురద పెట్టడం
keep: ఉంచుకోవడం
keep-store: పెట్టుకోవడం
kiss: ముద్దు పెట్టుకోవడం
knit: అల్లడం
know: తెలియడం
know-person: తెలియడం
lack: లేకపోవడం
lament: విలపించడం
land-verb: దిగడం
last-verb: కొనసాగడం
laugh: నవ్వడం
lead-to: దారితీయడం
learn: నేర్చుకోవడం
leave: బయలుదేరడం
leave-behind: వదిలిపెట్టడం
leave-in-state: మిగల్చడం
lend: అరువివ్వడం
let: అనుమతించడం
lie: పడి ఉండటం
like: ఇష్టం
listen: వినడం
live: నివసించడం
lock: తాళం వేయడం
look: చూడటం
look-for: వెతకడం
look-seem: కనిపించడం
lose: పోగొట్టుకోవడం
lose-game: ఓడిపోవడం
love: ప్రేమించడం
maintain: సంరక్షించడం
make: చేయడం
manage: చేయగలగడం
march-verb: కవాతు చేయడం
may: కావచ్చు
may-allowed: చేయవచ్చు
mean: అర్థం ఇవ్వడం
measure: కొలవడం
mediate: మధ్యవర్తిత్వం వహించడం
meet: కలవడం
meet-satisfy: అందుకోవడం
melt: కరగడం
mention: ప్రస్తావించడం
misplace: ఎక్కడో పెట్టడం
miss: మిస్ అవడం
miss-event: మిస్ అవడం
misunderstand: తప్పుగా అర్థం చేసుకోవడం
move: కదలడం
multiply: పెరగడం
must: తప్పక చేయాలి
must-deduction: అయి ఉండాలి
need: కావాలి
neglect: నిర్లక్ష్యం చేయడం
nod: తల ఊపడం
notice: గమనించడం
obey: పాటించడం
offend: నొప్పించడం
offer: ఇవ్వజూపడం
open: తెరవడం
order: ఆర్డర్ చేయడం
outweigh: మించడం
overestimate: ఎక్కువగా అంచనా వేయడం
oversee: పర్యవేక్షించడం
own-verb: సొంతంగా కలిగి ఉండటం
pack: సర్దడం
paint: రంగు వేయడం
pass: దాటి వెళ్ళడం
pass-exam: పాసవడం
pay: చెల్లించడం
peel: తొక్క తీయడం
perch: వాలడం
pin-verb: గుచ్చడం
plan-verb: అనుకోవడం
play: ఆడటం
play-music: వాయించడం
plummet: కుప్పకూలడం
plunge: దూకడం
portray: చిత్రించడం
postpone: వాయిదా వేయడం
pounce: దూకడం
pound-beat: దడదడలాడటం
practice-verb: సాధన చేయడం
praise: మెచ్చుకోవడం
prefer: ఇష్టపడటం
prepare: సిద్ధం చేయడం
press: నొక్కడం
print: ముద్రించడం
prolong: పొడిగించడం
promise: మాట ఇవ్వడం
pronounce: పలకడం
protect: కాపాడటం
prove: నిరూపించడం
provoke: రేకెత్తించడం
publish: ప్రచురించడం
pull: లాగడం
push: తోయడం
put: పెట్టడం
rain-verb: వర్షం పడటం
raise: పెంచడం
raise-question: లేవనెత్తడం
reach: చేరుకోవడం
read: చదవడం
realize: గ్రహించడం
reassure: ధైర్యం చెప్పడం
rebuild: పునర్నిర్మించడం
rebuke: మందలించడం
receive: అందడం
recognize: గుర్తుపట్టడం
recommend: సలహా ఇవ్వడం
reduce: తగ్గించడం
refund-verb: తిరిగి చెల్లించడం
refuse: నిరాకరించడం
register: నమోదు చేసుకోవడం
regret: చింతించడం
reject: తిరస్కరించడం
relax: సేదతీరడం
rely: ఆధారపడటం
remain: మిగలడం
remember: గుర్తు రావడం
reminisce: నెమరువేసుకోవడం
remove: తీసేయడం
renew: రెన్యూ చేయడం
renovate: ఆధునికీకరించడం
rent-verb: అద్దెకు తీసుకోవడం
repair: బాగు చేయడం
repay: తిరిగి చెల్లించడం
reply: జవాబివ్వడం
report-verb: నివేదించడం
require: అవసరమవడం
rescue: రక్షించడం
resent: నొచ్చుకోవడం
resign: రాజీనామా చేయడం
respect-verb: గౌరవించడం
respond: స్పందించడం
return: తిరిగి రావడం
revise: సవరించడం
ring-verb: మోగడం
rise: పెరగడం
rub: రుద్దడం
ruin: పాడు చేయడం
rumble: దడదడలాడటం
run: పరిగెత్తడం
run-away: పారిపోవడం
rush-in: హడావిడిగా రావడం
rustle: గరగరలాడటం
sacrifice-verb: త్యాగం చేయడం
sail: పడవలో వెళ్ళడం
save: కాపాడటం
save-economize: ఆదా చేయడం
save-money: కూడబెట్టడం
say: చెప్పడం
scrutinize: క్షుణ్ణంగా పరిశీలించడం
search: వెతకడం
search-through: గాలించడం
see: చూడటం
seem: అనిపించడం
sell: అమ్మడం
send: పంపడం
serve: వడ్డించడం
set-clock: సమయం మార్చడం
share: పంచుకోవడం
shave: షేవ్ చేసుకోవడం
shimmer: మిలమిలలాడటం
should: చేస్తే మంచిది
shout: అరవడం
show: చూపించడం
shrink: తగ్గడం
sigh: నిట్టూర్చడం
sign: సంతకం చేయడం
sing: పాడటం
singe: కమలడం
sink-verb: మునగడం
sit: కూర్చోవడం
sit-down: కూర్చోవడం
skew: వక్రీకరించడం
sleep: నిద్రపోవడం
smell: వాసన రావడం
smile: చిరునవ్వు నవ్వడం
snore: గురక పెట్టడం
solve: పరిష్కరించడం
sound-verb: అనిపించడం
speak: మాట్లాడటం
speculate: ఊహాగానాలు చేయడం
spend: ఖర్చు చేయడం
spend-time: గడపడం
sprout: మొలకెత్తడం
squander: దుబారా చేయడం
stand: నిలబడటం
stand-up: లేచి నిలబడటం
stare: తదేకంగా చూడటం
start: మొదలుపెట్టడం
stay: ఉండటం
steal: దొంగిలించడం
step-verb: తొక్కడం
stipulate: నిర్దేశించడం
stir: కలపడం
stop: ఆగడం
stop-doing: మానేయడం
study: చదవడం
submit: సమర్పించడం
subsidize: ఆర్థిక సహాయం చేయడం
substantiate: బలపరచడం
succeed: ఫలించడం
succumb: లొంగడం
suffer: బాధపడటం
suffice: సరిపోవడం
suggest: సూచించడం
support: సమర్థించడం
survive: బతకడం
suspect: అనుమానించడం
swap: మార్చుకోవడం
sweep: ఊడవడం
swim: ఈదడం
take: తీసుకోవడం
take-medicine: వేసుకోవడం
take-out: బయటకు తీయడం
take-part: పాల్గొనడం
take-somewhere: తీసుకెళ్ళడం
take-time: పట్టడం
take-transport: ఎక్కడం
talk: మాట్లాడటం
taste-verb: రుచి చూడటం
teach: నేర్పడం
teem: కళకళలాడటం
tell: చెప్పడం
tell-instruct: చెప్పడం
tend: మొగ్గు చూపడం
test-verb: పరీక్షించడం
thank: కృతజ్ఞతలు చెప్పడం
think: అనుకోవడం
throw: విసరడం
tidy-verb: సర్దడం
tie: కట్టడం
touch: ముట్టుకోవడం
translate: అనువదించడం
travel: ప్రయాణం చేయడం
treat-medically: వైద్యం చేయడం
trust: నమ్మడం
try: ప్రయత్నించడం
try-on: వేసుకుని చూడటం
turn: తిరగడం
turn-back: వెనుదిరగడం
turn-off: ఆర్పేయడం
turn-out: తేలడం
underestimate: తక్కువగా అంచనా వేయడం
understand: అర్థం కావడం
unpack: ఖాళీ చేయడం
unplug: ప్లగ్ తీసేయడం
unravel: ఛేదించడం
update: అప్‌డేట్ చేయడం
use: వాడటం
value-verb: విలువివ్వడం
vanish: మాయమవడం
vindicate: నిజమని నిరూపించడం
visit: సందర్శించడం
wait: ఎదురుచూడటం
wake-up: నిద్ర లేవడం
walk: నడవడం
want: కావాలి
warn: హెచ్చరించడం
wash: కడగడం
waste: వృథా చేయడం
watch: చూడటం
weaken: బలహీనపరచడం
wear: వేసుకోవడం
whisper: గుసగుసలాడటం
win: గెలవడం
wish: కోరుకోవడం
withdraw: వైదొలగడం
wonder: సందేహించడం
work: పనిచేయడం
work-function: పనిచేయడం
worry: కంగారుపడటం
worry-someone: కలవరపెట్టడం
write: రాయడం
yawn: ఆవలించడం
ability: సామర్థ్యం
accident: ప్రమాదం
accountant: అకౌంటెంట్
accuracy: కచ్చితత్వం
address: చిరునామా
admirer: ఆరాధకుడు
advantage: ప్రయోజనం
advertising: ప్రకటనలు
advice: సలహా
afternoon: మధ్యాహ్నం
agility: చురుకుదనం
agreement: ఒప్పందం
airline: విమానయాన సంస్థ
airport: విమానాశ్రయం
alarm-clock: అలారం
amateur: ఔత్సాహికుడు
amazement: ఆశ్చర్యం
amount: మొత్తం
animal: జంతువు
ankle: చీలమండ
annex: అనుబంధ భవనం
anniversary: వార్షికోత్సవం
anonymity: అజ్ఞాతం
answer-noun: జవాబు
anthology: సంకలనం
anthropology: మానవశాస్త్రం
apartment: ఫ్లాట్
apology: క్షమాపణ
applause: చప్పట్లు
apple: ఆపిల్
appliance: ఉపకరణం
applicant: దరఖాస్తుదారు
application: దరఖాస్తు
appointment: అపాయింట్‌మెంట్
apprentice: శిష్యుడు
apprenticeship: శిక్షణ
april: ఏప్రిల్
aptitude: ప్రతిభ
architect: ఆర్కిటెక్ట్
architecture: నిర్మాణశైలి
area: ప్రాంతం
argument-quarrel: గొడవ
armchair: చేతుల కుర్చీ
army: సైన్యం
article: వ్యాసం
artifact: పురావస్తువు
artist: చిత్రకారుడు
assistant: సహాయకుడు
attention: శ్రద్ధ
audience: ప్రేక్షకులు
authenticity: ప్రామాణికత
author: రచయిత
back-body: వెన్ను
backpack: బ్యాక్‌ప్యాక్
backup: బ్యాకప్
bag: సంచి
baker: బేకరీ యజమాని
bakery: బేకరీ
balcony: బాల్కనీ
bank: బ్యాంకు
banker: బ్యాంకర్
basement: సెల్లార్
basket: బుట్ట
bathroom: బాత్రూమ్
beach: బీచ్
beard: గడ్డం
bed: మంచం
bedroom: పడకగది
bee: తేనెటీగ
beginner: కొత్తగా నేర్చుకునేవారు
beginning: మొదలు
behavior: ప్రవర్తన
bell: గంట
belongings: సామాను
bench: బెంచీ
beneficiary: లబ్ధిదారు
bestseller: బెస్ట్ సెల్లర్
bicycle: సైకిల్
bill: బిల్లు
biodiversity: జీవవైవిధ్యం
biology: జీవశాస్త్రం
birthday: పుట్టినరోజు
blanket: దుప్పటి
blister: బొబ్బ
boat: పడవ
body: శరీరం
bone: ఎముక
book: పుస్తకం
booking: బుకింగ్
border: సరిహద్దు
boss: బాస్
bottle: సీసా
bottom: అడుగు
bouquet: పూలగుత్తి
bowl: గిన్నె
box: పెట్టె
bracelet: బ్రేస్‌లెట్
branch: కొమ్మ
bread: బ్రెడ్
breakfast: టిఫిన్
brevity: క్లుప్తత
bribe: లంచం
bridge: వంతెన
brochure: బ్రోచర్
budget: బడ్జెట్
building: భవనం
burglar: దొంగ
bus: బస్సు
butter: వెన్న
button: బటన్
buyer: కొనుగోలుదారు
cabbage: క్యాబేజీ
cable: కేబుల్
cafe: కెఫే
cake: కేకు
calamity: విపత్తు
calculation: లెక్క
campaign: ప్రచారం
candidate: అభ్యర్థి
candle: కొవ్వొత్తి
canoe: దోనె
car: కారు
carpenter: వడ్రంగి
carrot: క్యారెట్
case: సందర్భం
castle: కోట
cat: పిల్లి
cave: గుహ
ceiling: పైకప్పు
celebrity: సెలబ్రిటీ
cellar: సెల్లార్
cello: చెల్లో
century: శతాబ్దం
chair: కుర్చీ
change-noun: మార్పు
chapter: అధ్యాయం
character-story: పాత్ర
cheese: చీజ్
cherry: చెర్రీ
chess: చదరంగం
child: పిల్లవాడు
chimney: పొగగొట్టం
chocolate: చాక్లెట్
circle: వృత్తం
claim-noun: వాదన
classroom: తరగతి గది
client: క్లయింట్
climate: వాతావరణం
clinic: క్లినిక్
clock: గడియారం
closet: బీరువా
closing-time: మూసే సమయం
coal: బొగ్గు
coast: సముద్రతీరం
coat: కోటు
coffee: కాఫీ
cold-noun: చలి
collaboration: భాగస్వామ్యం
collapse-noun: పతనం
colleague: సహోద్యోగి
collection: సేకరణ
color: రంగు
commodity: సరుకు
communication: సంభాషణ
community: సమాజం
companionship: సాంగత్యం
company: కంపెనీ
compensation: నష్టపరిహారం
competition: పోటీ
complaint: ఫిర్యాదు
concern: పట్టింపు
concert: కచేరీ
conductor: సంగీత నిర్దేశకులు
conference: సదస్సు
conference-room: సమావేశ గది
confidence: ఆత్మవిశ్వాసం
conjecture: ఊహాగానం
consternation: కంగారు
constraint: పరిమితి
consultation: సంప్రదింపు
contest: పోటీ
contract: ఒప్పందం
contractor: కాంట్రాక్టర్
cook-noun: వంటమనిషి
cookie: బిస్కెట్
cooking: వంట
copy: కాపీ
copy-imitation: నకలు
corner: మూల
corporation: సంస్థ
correlation: సహసంబంధం
cost-noun: ఖర్చు
cottage: కుటీరం
counsel: సలహా
country: దేశం
countryside: పల్లెటూరు
course-direction: గమనం
criterion: ప్రమాణం
critic: విమర్శకుడు
criticism: విమర్శ
crowd: గుంపు
crumb: తునక
cup: కప్పు
curator: క్యూరేటర్
current-water: ప్రవాహం
curtain: కర్టెన్
customer: కస్టమర్
cyclist: సైకిల్ తొక్కేవారు
damage: నష్టం
data: డేటా
date: తేదీ
daughter: కూతురు
dawn: తెల్లవారుజాము
day: రోజు
daytime: పగలు
debt: అప్పు
decade: దశాబ్దం
deceit: మోసం
decision: నిర్ణయం
degree: స్థాయి
delay: ఆలస్యం
delivery: డెలివరీ
demolition: కూల్చివేత
dentist: పంటి డాక్టర్
deposit: అడ్వాన్సు
derision: ఎగతాళి
desert: ఎడారి
design: డిజైన్
desire: కోరిక
desk: డెస్క్
dessert: స్వీటు
diagram: రేఖాచిత్రం
difference: తేడా
dinner: రాత్రి భోజనం
diploma: డిప్లొమా
director: డైరెక్టర్
discount: తగ్గింపు
discovery: ఆవిష్కరణ
dishes: గిన్నెలు
dismay: కలవరం
dispute: వివాదం
doctor: డాక్టర్
document: డాక్యుమెంట్
dog: కుక్క
doll: బొమ్మ
door: తలుపు
doubt-noun: సందేహం
draft: చిత్తుప్రతి
drawback: లోపం
drawing: బొమ్మ
dress: గౌను
driver: డ్రైవర్
drought: కరువు
drudgery: చాకిరీ
duty: బాధ్యత
eagle: గద్ద
ear: చెవి
economy: ఆర్థిక వ్యవస్థ
editor: ఎడిటర్
egg: గుడ్డు
electricity: కరెంటు
elephant: ఏనుగు
elevator: లిఫ్ట్
embassy: రాయబార కార్యాలయం
employee: ఉద్యోగి
employer: యజమాని
end: చివర
ending: ముగింపు
energy: శక్తి
engine: ఇంజిన్
engineer: ఇంజనీర్
english: ఇంగ్లీషు
entrance: ప్రవేశద్వారం
envelope: కవరు
environment: పర్యావరణం
equipment: పరికరాలు
evening: సాయంత్రం
evidence: ఆధారం
exam: పరీక్ష
exhibition: ప్రదర్శన
experience: అనుభవం
experiment: ప్రయోగం
expert: నిపుణుడు
explanation: వివరణ
explosion: పేలుడు
extent: మేర
extinction: అంతరించిపోవడం
eye: కన్ను
fabric: వస్త్రం
face: ముఖం
fact: వాస్తవం
factory: ఫ్యాక్టరీ
fame: కీర్తి
family: కుటుంబం
farm: పొలం
father: నాన్న
fatigue: అలసట
fear: భయం
fence: కంచె
ferry: ఫెర్రీ
festival: ఉత్సవం
fever: జ్వరం
field: పొలం
figure-number: గణాంకం
figure-person: ఆకారం
final-match: ఫైనల్
finger: వేలు
fire-blaze: అగ్నిప్రమాదం
firefighter: అగ్నిమాపక సిబ్బంది
fireplace: చలిమంట
fish: చేప
flattery: ముఖస్తుతి
flavor: రుచి
flaw: లోపం
flight: విమానం
flood: వరద
flower: పువ్వు
flute: వేణువు
fog: పొగమంచు
food: ఆహారం
food-additive: ఆహార సంకలితం
foot: పాదం
forecast: వాతావరణ సూచన
fossil: శిలాజం
fountain: ఫౌంటెన్
friday: శుక్రవారం
fridge: ఫ్రిజ్
friend: స్నేహితుడు
friendship: స్నేహం
fruit: పండు
frustration: అసహనం
frying-pan: బాణలి
furniture: ఫర్నిచర్
future: భవిష్యత్తు
gale: ఈదురుగాలి
gallery: గ్యాలరీ
garage: గ్యారేజీ
garden: తోట
gardener: తోటమాలి
garlic: వెల్లుల్లి
gate: గేటు
gem: రత్నం
genius: మేధావి
gift: బహుమతి
glasses: కళ్ళజోడు
glove: చేతితొడుగు
goalkeeper: గోల్ కీపర్
goods: సరుకులు
goose: పెద్దబాతు
gourmet: భోజనప్రియుడు
graduation: డిగ్రీ
grass: గడ్డి
grievance: అసంతృప్తి
guest: అతిథి
guidebook: గైడ్ పుస్తకం
guitar: గిటార్
gym: జిమ్
habit: అలవాటు
hand: చేయి
happiness: ఆనందం
harbor: ఓడరేవు
hat: టోపీ
head: తల
headline: శీర్షిక
heart: గుండె
heating: హీటింగ్
hedge: పొదల కంచె
helicopter: హెలికాప్టర్
helmet: హెల్మెట్
help-noun: సహాయం
hero: కథానాయకుడు
hero-brave: హీరో
heroine: కథానాయిక
highway: హైవే
hill: కొండ
holiday: సెలవు
home: ఇల్లు
honey: తేనె
hospital: ఆసుపత్రి
hostel: హాస్టల్
hotel: హోటల్
hour: గంట
house: ఇల్లు
hunger: ఆకలి
husband: భర్త
hypothesis: పరికల్పన
ice: ఐస్
ice-cream: ఐస్‌క్రీమ్
idea: ఆలోచన
idiosyncrasy: చాదస్తం
illness: అనారోగ్యం
income: ఆదాయం
infection: ఇన్ఫెక్షన్
ingredient: పదార్థం
inheritance: వారసత్వ ఆస్తి
injustice: అన్యాయం
insect: కీటకం
inside: లోపల
inspection: తనిఖీ
instrument: వాద్యం
insurance: బీమా
intention: ఉద్దేశం
interest-money: వడ్డీ
intermediary: మధ్యవర్తి
intuition: అంతర్వాణి
investigation: దర్యాప్తు
investor: పెట్టుబడిదారు
invoice: ఇన్వాయిస్
iron: ఇనుము
island: దీవి
itinerary: ప్రయాణ మార్గం
jacket: కోటు
jam: జామ్
jargon: పరిభాష
jazz: జాజ్
job: ఉద్యోగం
job-interview: ఇంటర్వ్యూ
journalism: జర్నలిజం
journalist: విలేకరి
journey: ప్రయాణం
joy: సంతోషం
judge-contest: న్యాయనిర్ణేత
judgment: విచక్షణ
juice: జ్యూస్
key: తాళంచెవి
kind: రకం
kitchen: వంటగది
kitten: పిల్లిపిల్ల
knack: నేర్పు
knife: కత్తి
laboratory: ప్రయోగశాల
lack-noun: లేమి
ladder: నిచ్చెన
lake: సరస్సు
landlady: ఇంటి యజమానురాలు
landlord: ఇంటి యజమాని
language: భాష
lap: ఒడి
laptop: ల్యాప్‌టాప్
lawyer: లాయర్
leak-noun: లీకేజీ
lease: అద్దె ఒప్పందం
lecture: ఉపన్యాసం
lesson: పాఠం
letter: ఉత్తరం
lettuce: లెట్యూస్
library: గ్రంథాలయం
life: జీవితం
light: వెలుతురు
light-lamp: లైటు
lighting: వెలుతురు
likelihood: అవకాశం
list: జాబితా
loan: రుణం
logo: లోగో
loss: నష్టం
luck: అదృష్టం
luggage: సామాను
malfunction: లోపం
malice: దురుద్దేశం
man: పురుషుడు
manager: మేనేజర్
manufacturer: తయారీదారు
manuscript: రాతప్రతి
map: మ్యాప్
marathon: మారథాన్
mark: మరక
market: మార్కెట్
marriage: కాపురం
masterpiece: కళాఖండం
material: సామగ్రి
matter: విషయం
meadow: పచ్చికబయలు
meal: భోజనం
meaning: అర్థం
meat: మాంసం
mechanic: మెకానిక్
mechanism: యంత్రం
medal: పతకం
medication: మందు
medicine: మందు
meeting: సమావేశం
melody: రాగం
memory: జ్ఞాపకశక్తి
memory-recollection: జ్ఞాపకం
menu: మెనూ
merger: విలీనం
merit: పస
message: సందేశం
method: పద్ధతి
methodology: పరిశోధన పద్ధతి
microscope: సూక్ష్మదర్శిని
middle: మధ్య
midnight: అర్ధరాత్రి
milk: పాలు
mill: మిల్లు
millionaire: కోటీశ్వరుడు
mind: మనసు
minute: నిమిషం
mirror: అద్దం
mistake: తప్పు
misunderstanding: అపార్థం
mixture: మిశ్రమం
model-original: మూలం
moment: క్షణం
monday: సోమవారం
money: డబ్బు
month: నెల
moonlight: వెన్నెల
morning: ఉదయం
mother: అమ్మ
motorcycle: బైక్
mountain: కొండ
mountaineer: పర్వతారోహకుడు
mouse: ఎలుక
mouth: నోరు
movie: సినిమా
museum: మ్యూజియం
mushroom: పుట్టగొడుగు
music: సంగీతం
musical-instrument: సంగీత వాద్యం
mystery: రహస్యం
name: పేరు
nap: కునుకు
necessity: అవసరం
necklace: హారం
neighbor: పొరుగువారు
neighborhood: పేట
news: వార్త
newspaper: పత్రిక
night: రాత్రి
noise: శబ్దం
noon: మధ్యాహ్నం
north: ఉత్తరం
nose: ముక్కు
nostalgia: బెంగ
note: చీటీ
novel: నవల
number: నంబరు
nurse: నర్సు
object: వస్తువు
obligation: బాధ్యత
ocean: సముద్రం
offer-noun: ఆఫర్
office: ఆఫీసు
old-age: వృద్ధాప్యం
older-brother: అన్నయ్య
olive: ఆలివ్
onion: ఉల్లిపాయ
opinion: అభిప్రాయం
optimist: ఆశావాది
option: ప్రత్యామ్నాయం
orchard: పండ్లతోట
orchestra: ఆర్కెస్ట్రా
origin: పుట్టుపూర్వోత్తరాలు
outcome: ఫలితం
outset: మొదలు
outside: బయట
owl: గుడ్లగూబ
package: పార్సిల్
page: పేజీ
pain: నొప్పి
painting: చిత్రం
pan: బాణలి
pancake: పాన్‌కేక్
panorama: దృశ్యం
parasite: పరాన్నజీవి
parent: తల్లిదండ్రులు
park: పార్కు
parrot: చిలుక
part: భాగం
participant: పాల్గొనేవారు
party: పార్టీ
party-contract: పక్షం
passenger: ప్రయాణికుడు
passport: పాస్‌పోర్ట్
past-noun: గతం
pasta: పాస్తా
path: దారి
patience: ఓపిక
patient: రోగి
payment: చెల్లింపు
peach: పీచ్ పండు
peanut: వేరుశనగ
pear: బేరిపండు
peasant: రైతు
pedestrian: పాదచారి
pencil: పెన్సిల్
peninsula: ద్వీపకల్పం
pension: పింఛను
people: జనం
person: వ్యక్తి
pessimist: నిరాశావాది
pharmacy: మందుల షాపు
philanthropist: దాత
phone: ఫోన్
photo: ఫోటో
piano: పియానో
picnic: పిక్నిక్
pie: పై
piece: ముక్క
pigeon: పావురం
pill: మాత్ర
pine-tree: పైన్ చెట్టు
pineapple: అనాసపండు
pizza: పిజ్జా
place: చోటు
plan: ప్రణాళిక
plane: విమానం
planet: గ్రహం
plant: మొక్క
plastic: ప్లాస్టిక్
plate: ప్లేటు
platform: ప్లాట్‌ఫారం
plumber: ప్లంబర్
plumbing: నీటి పైపులు
population: జనాభా
porch: వరండా
portrait: చిత్రణ
possibility: అవకాశం
postcard: పోస్టుకార్డు
posterity: భావితరాలు
pot: గిన్నె
potato: బంగాళాదుంప
precision: కచ్చితత్వం
preconception: ముందస్తు అభిప్రాయం
predecessor: మునుపటి అధికారి
presentation: ప్రెజెంటేషన్
price: ధర
printer: ప్రింటర్
prize: బహుమతి
problem: సమస్య
procedure: విధానం
profession: వృత్తి
professional-noun: నిపుణుడు
professor: ప్రొఫెసర్
profit: లాభం
profitability: లాభదాయకత
progress: పురోగతి
project: ప్రాజెక్టు
proof: నిదర్శనం
proposal: ప్రతిపాదన
proposition: ప్రతిపాదన
publisher: ప్రచురణకర్త
pumpkin: గుమ్మడికాయ
puppy: కుక్కపిల్ల
purpose: ఉద్దేశం
qualm: సంకోచం
queen: రాణి
question: ప్రశ్న
radiator: రేడియేటర్
rain: వర్షం
rainbow: ఇంద్రధనుస్సు
raincoat: రెయిన్‌కోటు
reader: పాఠకుడు
reason: కారణం
reassurance: భరోసా
receipt: రసీదు
recipe: రెసిపీ
recluse: ఏకాంతజీవి
reconciliation: సయోధ్య
refrigerator: ఫ్రిజ్
refund: రీఫండ్
region: ప్రాంతం
remark: వ్యాఖ్య
remorse: పశ్చాత్తాపం
removal: తొలగింపు
rent-noun: అద్దె
repair-noun: మరమ్మతు
report: నివేదిక
reproach: నింద
requirement: అవసరం
research: పరిశోధన
researcher: పరిశోధకుడు
resemblance: పోలిక
reservation: రిజర్వేషన్
resident: నివాసి
resilience: మనోనిబ్బరం
resource: వనరు
restaurant: రెస్టారెంట్
restoration: పునరుద్ధరణ
restroom: టాయిలెట్
result: ఫలితం
rice: అన్నం
rift: చీలిక
right-entitlement: హక్కు
ring: ఉంగరం
risk: ప్రమాదం
river: నది
road: రోడ్డు
rock: రాయి
room: గది
roommate: రూమ్‌మేట్
route: దారి
routine: దినచర్య
rug: తివాచీ
rule: నియమం
rumor: పుకారు
runner: పరుగు క్రీడాకారుడు
sacrifice: త్యాగం
safety: భద్రత
sailor: నావికుడు
salad: సలాడ్
salary: జీతం
sale: విక్రయం
salt: ఉప్పు
sample: నమూనా
sandal: చెప్పు
sandwich: శాండ్‌విచ్
sarcasm: వెటకారం
saturday: శనివారం
sauce: సాస్
savings: పొదుపు డబ్బు
scarf: స్కార్ఫ్
schedule: పనివేళలు
scholarship: స్కాలర్‌షిప్
school: బడి
science: సైన్సు
scientist: శాస్త్రవేత్త
scooter: స్కూటర్
screenplay: స్క్రీన్‌ప్లే
seat: సీటు
second-time: సెకను
seed: విత్తనం
seedling: మొలక
seller: విక్రేత
seminar: సెమినార్
sequel: రెండో భాగం
service-transport: సర్వీసు
setback: ఎదురుదెబ్బ
shame: సిగ్గు
share-stock: షేరు
shelf: అర
shift: షిఫ్టు
ship: ఓడ
shirt: చొక్కా
shoe: బూటు
shoelace: బూటు లేసు
shower: షవర్
side: పక్క
side-effect: దుష్ప్రభావం
silence: నిశ్శబ్దం
silhouette: ఆకృతి
simplicity: సరళత
situation: పరిస్థితి
sketch: స్కెచ్
sketchbook: స్కెచ్ పుస్తకం
sleep-noun: నిద్ర
slice: ముక్క
smell-noun: వాసన
smile-noun: చిరునవ్వు
snail: నత్త
snowstorm: మంచు తుఫాను
soap: సబ్బు
soccer: ఫుట్‌బాల్
sofa: సోఫా
soil: నేల
solitude: ఏకాంతం
solution: పరిష్కారం
son: కొడుకు
song: పాట
sorrow: దుఃఖం
soul: ఆత్మ
soup: సూప్
south: దక్షిణం
souvenir: జ్ఞాపిక
species: జాతి
specimen: నమూనా
speech: ప్రసంగం
spelling: అక్షరక్రమం
spice: మసాలా
spider: సాలీడు
spontaneity: తోచినట్టు చేయడం
spoon: చెంచా
spoonful: చెంచా
spring: వసంతకాలం
stain: మరక
staircase: మెట్లు
stairs: మెట్లు
stamina: సత్తువ
star: నక్షత్రం
state: స్థితి
station: స్టేషన్
steel: ఉక్కు
stew: పులుసు
stomachache: కడుపునొప్పి
store: దుకాణం
storm: తుఫాను
story: కథ
stove: పొయ్యి
stranger: అపరిచితుడు
street: వీధి
strength: బలం
stress: ఒత్తిడి
strong-point: బలం
student: విద్యార్థి
studio: స్టూడియో
study-noun: అధ్యయనం
subordinate: కింది ఉద్యోగి
subsidy: సబ్సిడీ
subtitle: సబ్‌టైటిల్
suburb: శివారు
success: విజయం
sugar: చక్కెర
suit: సూటు
suitcase: సూట్‌కేసు
summer: వేసవి
summit: శిఖరం
sunday: ఆదివారం
sunrise: సూర్యోదయం
sunset: సూర్యాస్తమయం
supplier: సరఫరాదారు
suspension: నిలిపివేత
sweater: స్వెటర్
synopsis: సారాంశం
table: టేబుల్
tactic: ఎత్తుగడ
talent: ప్రతిభ
task: పని
taxi: టాక్సీ
tea: టీ
teacher: ఉపాధ్యాయుడు
tear: కన్నీరు
technical-drawing: నమూనా చిత్రం
telescope: టెలిస్కోప్
temptation: ప్రలోభం
tenacity: పట్టుదల
tenant: అద్దెదారు
tennis: టెన్నిస్
terms: షరతులు
terrace: డాబా
terrain: భూభాగం
theater: థియేటర్
theory: సిద్ధాంతం
thermometer: థర్మామీటర్
thesis: థీసిస్
thief: దొంగ
thing: వస్తువు
thirst: దాహం
ticket: టికెట్
tide: పోటు
time: సమయం
time-occasion: సారి
times-period: కాలం
timidity: బిడియం
tomato: టమాటా
tone: ధోరణి
top: పైభాగం
tourist: పర్యాటకుడు
towel: తువ్వాలు
town: ఊరు
traffic: ట్రాఫిక్
traffic-light: ట్రాఫిక్ లైటు
train: రైలు
tram: ట్రామ్
traveler: బాటసారి
tree: చెట్టు
trifle: చిన్న విషయం
trip: ప్రయాణం
truck: లారీ
trust-noun: నమ్మకం
truth: నిజం
tuesday: మంగళవారం
tulip: తులిప్ పువ్వు
tunnel: సొరంగం
umbrella: గొడుగు
university: యూనివర్సిటీ
use-benefit: లాభం
vaccine: టీకా
valley: లోయ
value: విలువ
van: వ్యాను
vase: పూలకూజా
vegetable: కూరగాయ
vegetation: మొక్కలు
ventilation: గాలి ప్రసరణ
verge: అంచు
vicinity: చుట్టుపక్కల
village: గ్రామం
villager: గ్రామస్థుడు
vinegar: వెనిగర్
violet: వయొలెట్
violin: వయొలిన్
virtuoso: విద్వాంసుడు
visa: వీసా
visit-noun: రాక
visitor: సందర్శకుడు
voice: గొంతు
volcano: అగ్నిపర్వతం
volunteer: వాలంటీర్
wage: వేతనం
wait-noun: నిరీక్షణ
waiter: వెయిటర్
walk-noun: నడక
wallet: పర్సు
warning: హెచ్చరిక
washing-machine: వాషింగ్ మెషిన్
watch-noun: వాచీ
water: నీళ్ళు
waterfall: జలపాతం
waterfront: తీరం
wave: అల
way: విధం
way-route: దారి
website: వెబ్‌సైట్
wedding: పెళ్ళి
wedding-dress: పెళ్ళి గౌను
weed: కలుపు
week: వారం
whale: తిమింగలం
wheat: గోధుమలు
wife: భార్య
wildflower: అడవిపువ్వు
wind: గాలి
window: కిటికీ
winner: విజేత
winter: చలికాలం
woman: మహిళ
wood: చెక్క
word: మాట
work-noun: పని
worker: కార్మికుడు
workshop: వర్క్‌షాప్
world: ప్రపంచం
wound: గాయం
wrist: మణికట్టు
writer: రచయిత
yacht: విహారనౌక
year: సంవత్సరం
yoga: యోగా
younger-sister: చెల్లి
youth: యవ్వనం
zoology: జంతుశాస్త్రం
able: చేయగల
absurd: అర్థరహితమైన
accustomed: అలవాటైన
additional: అదనపు
affordable: చౌకైన
afraid: భయపడిన
aghast: నిర్ఘాంతపోయిన
allergic: అలర్జీ ఉన్న
alone: ఒంటరి
ancient: పురాతన
annual: వార్షిక
antique: పురాతన
apprehensive: బెరుకైన
arduous: కఠినమైన
asleep: నిద్రపోతున్న
astonished: ఆశ్చర్యపోయిన
austere: నిరాడంబరమైన
averse: విముఖమైన
bad: చెడ్డ
beautiful: అందమైన
big: పెద్ద
black: నల్ల
blue: నీలం
brave: ధైర్యమున్న
bright: వెలుగుతున్న
brown: గోధుమరంగు
bureaucratic: కార్యాలయపరమైన
busy: బిజీ
callous: నిర్దాక్షిణ్యమైన
candid: నిర్మొహమాటమైన
certain: కచ్చితమైన
cheap: చౌక
chilly: చల్లని
clean: శుభ్రమైన
clear: స్పష్టమైన
close-adj: సన్నిహిత
closed: మూసి ఉన్న
coastal: తీరప్రాంత
cognitive: మేధోపరమైన
cold: చల్లని
comfortable: సౌకర్యమైన
conciliatory: సామరస్యపూర్వకమైన
conscientious: నిబద్ధతతో కూడిన
contemporary: సమకాలీన
contractual: ఒప్పందపరమైన
convenient: అనుకూలమైన
convinced: నమ్మకం కుదిరిన
correct: సరైన
counterproductive: బెడిసికొట్టే
cozy: హాయైన
credible: నమ్మదగిన
crowded: రద్దీ
curious: కుతూహలమున్న
cynical: అన్నిటినీ శంకించే
daily: రోజువారీ
dangerous: ప్రమాదకరమైన
daunting: కష్టమైన
dear: ప్రియమైన
delicious: రుచికరమైన
delighted: సంతోషించిన
demanding: కఠినమైన
dense: దట్టమైన
derelict: శిథిలమైన
detailed: వివరమైన
detrimental: హానికరమైన
different: వేరే
difficult: కష్టమైన
disparaging: కించపరిచే
distant: దూరపు
dry: పొడి
durable: మన్నికైన
easy: సులభమైన
eccentric: విచిత్రమైన
elaborate: విస్తృతమైన
elated: ఉప్పొంగిపోయిన
elderly: వృద్ధ
elegant: హుందా
embarrassed: ఇబ్బందిపడిన
eminent: ప్రముఖ
empty: ఖాళీ
energetic: చురుకైన
enormous: భారీ
entitled: హక్కున్న
ephemeral: క్షణికమైన
ethical: నైతికమైన
exhausted: బాగా అలసిపోయిన
exhausting: అలసట కలిగించే
expensive: ఖరీదైన
experienced: అనుభవమున్న
extra: అదనపు
fake: నకిలీ
familiar: పరిచితమైన
famous: ప్రసిద్ధ
fascinating: ఆసక్తికరమైన
faulty: లోపమున్న
favorite: ఇష్టమైన
ferocious: భయంకరమైన
financial: ఆర్థిక
fine-acceptable: పర్వాలేదు
first: మొదటి
fixed: స్థిరమైన
flexible: వెసులుబాటున్న
forgetful: మతిమరుపు
forlorn: దీనమైన
formal: అధికారిక
former-first: మొదటిది
formidable: భారీ
free-of-charge: ఉచితం
fresh: తాజా
fried: వేయించిన
full: నిండిన
furious: మండిపడుతున్న
future-adj: భావి
generous: ఉదారమైన
gentle: మృదువైన
genuine: నిజమైన
glad: సంతోషమైన
gloomy: దిగాలైన
good: మంచి
great-degree: గొప్ప
green: ఆకుపచ్చ
haphazard: అస్తవ్యస్తమైన
happy: సంతోషమైన
harmless: హానిలేని
haughty: పొగరుబోతు
heavy: బరువైన
heavy-intense: భారీ
helpful: ఉపయోగకరమైన
heroic: సాహసి
high: ఎక్కువ
horrible: ఘోరమైన
hostile: శత్రుభావమున్న
hot: వేడి
huge: భారీ
human: మానవ
hungry: ఆకలిగా ఉన్న
icy: మంచులాంటి
immense: అపారమైన
impeccable: వంకపెట్టలేని
imperceptible: గుర్తించలేని
impossible: అసాధ్యం
independent: స్వతంత్ర
indignant: ఉక్రోషపడిన
inexcusable: క్షమించరాని
infallible: తిరుగులేని
ingenious: అద్భుతమైన
inscrutable: అంతుచిక్కని
insensitive: నొప్పించే
insightful: లోతైన
ironic: విడ్డూరమైన
isolated: సంబంధాలు తెగిన
knowledgeable: పరిజ్ఞానమున్న
large: పెద్ద
last: చివరి
last-previous: గత
lasting: శాశ్వతమైన
late: ఆలస్యం
latter: రెండోది
lazy: సోమరి
likely: అవకాశమున్న
limitless: అనంతమైన
local: స్థానిక
lonely: ఒంటరి
long: సుదీర్ఘమైన
lost: దారి తప్పిన
loud: హోరెత్తించే
low: తక్కువ
ludicrous: హాస్యాస్పదమైన
lyrical: కవితాత్మకమైన
magnanimous: పెద్దమనసున్న
magnificent: అద్భుతమైన
main: ప్రధాన
married: పెళ్ళైన
meager: అరకొర
medieval: మధ్యయుగపు
melancholy: విషాద
meteorological: వాతావరణ
methodical: క్రమబద్ధమైన
meticulous: పకడ్బందీ
mild: స్వల్పమైన
mistaken: పొరబడిన
modern: ఆధునికమైన
modest-small: కొద్దిపాటి
monotonous: విసుగు పుట్టించే
monthly: నెలవారీ
naive: అమాయకమైన
narrow: ఇరుకైన
near-adj: దగ్గరి
necessary: అవసరమైన
negligible: నామమాత్రమైన
new: కొత్త
next: వచ్చే
nice: చక్కని
noisy: గోలగా ఉన్న
numb: మొద్దుబారిన
obliged: బాధ్యత ఉన్న
offended: నొచ్చుకున్న
old: పాత
only-adj: ఒకే ఒక్క
optimistic: ఆశావహమైన
opulent: ఘనమైన
orange-color: నారింజరంగు
ornate: నగిషీలున్న
outmoded: కాలం చెల్లిన
painstaking: శ్రమతో కూడిన
paramount: అత్యంత కీలకమైన
perceptive: సూక్ష్మదృష్టి ఉన్న
perfect: పరిపూర్ణమైన
phenomenal: అఖండ
plain: సాదా
plausible: నమ్మశక్యమైన
pleasant: ఆహ్లాదకరమైన
poisonous: విషపూరితమైన
popular: ఆదరణ పొందిన
possible: సాధ్యమైన
precious: విలువైన
prestigious: ప్రతిష్ఠాత్మక
profound: లోతైన
prohibitive: భరించలేనంత
prone: గురయ్యే
proud: గర్వపడే
public: బహిరంగ
punctual: సమయపాలన పాటించే
quiet: ప్రశాంతమైన
rare: అరుదైన
raw: పచ్చి
ready: సిద్ధమైన
realistic: వాస్తవికమైన
reasonable: సమంజసమైన
red: ఎర్ర
refreshing: హాయినిచ్చే
regular: క్రమం తప్పని
reliable: నమ్మకమైన
relieved: ఊరట చెందిన
remarkable: విశేషమైన
resounding: మారుమోగే
retired: విశ్రాంత
rickety: ఊగిసలాడే
right-person: సరిగ్గా చెప్పిన
rural: గ్రామీణ
safe: సురక్షితమైన
salty: ఉప్పని
same: అదే
sarcastic: వెటకారమైన
satisfied: సంతృప్తి చెందిన
scared: భయపడిన
second: రెండో
sedentary: కూర్చుని చేసే
sensible: వివేకమున్న
sentimental: భావోద్వేగపరమైన
serious: తీవ్రమైన
sharp: పదునైన
short: చిన్న
sick: ఒంట్లో బాగాలేని
small: చిన్న
smooth: మెత్తని
soft: మెత్తని
solar: సౌర
sole: ఏకైక
solitary: ఒంటరి
spacious: విశాలమైన
spare: అదనపు
special: ప్రత్యేకమైన
spicy: కారమైన
spontaneous: అప్పటికప్పుడు జరిగిన
steep: నిటారైన
still-motionless: కదలని
strange: వింత
stray: దిక్కులేని
stressful: ఒత్తిడితో కూడిన
strict: కఠినమైన
stringent: కఠినమైన
structural: నిర్మాణపరమైన
stuffy: గాలి ఆడని
suburban: శివారు
superficial: పైపై
superfluous: అనవసరమైన
surprised: ఆశ్చర్యపోయిన
tacit: అప్రకటిత
tactful: లౌక్యమున్న
talented: ప్రతిభ ఉన్న
tall: పొడవైన
technical: సాంకేతిక
tedious: విసుగెత్తించే
third: మూడో
thoughtful: ఇతరుల గురించి ఆలోచించే
timid: సిగ్గరి
tiny: బుల్లి
tired: అలసిపోయిన
touched: చలించిన
tranquil: ప్రశాంతమైన
treacherous: ప్రమాదకరమైన
true: నిజమైన
unable: చేయలేని
unaware: తెలియని
uncanny: విస్మయకరమైన
unemployed: నిరుద్యోగి
unequivocal: సుస్పష్టమైన
unexpected: ఊహించని
unlikely: అవకాశం తక్కువున్న
unnerving: కలవరపెట్టే
unusual: అసాధారణమైన
upset: బాధపడిన
urban: పట్టణ
urgent: అత్యవసరం
useful: ఉపయోగకరమైన
useless: పనికిరాని
warm: వెచ్చని
wary: అప్రమత్తమైన
wealthy: ధనిక
well-paid: మంచి జీతమున్న
white: తెల్ల
whole: మొత్తం
wild: అడవి
wise: తెలివైన
wooden: చెక్క
worth: తగిన
young: చిన్న
abroad: విదేశాల్లో
admittedly: నిజమే
again: మళ్ళీ
ahead: ముందుకు
all-the-more: మరింత
almost: దాదాపు
already: ఇప్పటికే
always: ఎప్పుడూ
anyway: ఎలాగూ
at-first: మొదట్లో
at-least: కనీసం
at-that-time: అప్పుడు
away: దూరంగా
back: వెనక్కి
barely: అతికష్టం మీద
beforehand: ముందుగానే
bravely: ధైర్యంగా
by-mistake: పొరపాటున
calmly: ప్రశాంతంగా
carefully: జాగ్రత్తగా
clearly: స్పష్టంగా
completely: పూర్తిగా
confidently: ఆత్మవిశ్వాసంతో
constantly: అదేపనిగా
correctly: సరిగ్గా
desperately: ఎలాగైనా
differently: భిన్నంగా
diligently: శ్రద్ధగా
earlier: ముందే
early: ముందుగా
easily: సులభంగా
enormously: విపరీతంగా
entirely: పూర్తిగా
eventually: చివరికి
ever: ఎప్పుడైనా
everywhere: అంతటా
exactly: సరిగ్గా
far: దూరం
fiercely: హోరాహోరీగా
finally: ఎట్టకేలకు
first-adv: ముందుగా
first-time: మొదటిసారి
fluently: అనర్గళంగా
for-free: ఉచితంగా
formerly: ఒకప్పుడు
frankly: నిజం చెప్పాలంటే
generally: సాధారణంగా
generously: ఉదారంగా
gently: మెల్లగా
gladly: సంతోషంగా
happily: హాయిగా
hard-adv: కష్టపడి
hardly: అయిందో లేదో
hardly-ironic: ఏమీ కాదు
heavily: జోరుగా
here: ఇక్కడ
high-adv: ఎత్తున
hysterically: పిచ్చిగా
immediately: వెంటనే
in-detail: వివరంగా
in-person: స్వయంగా
incidentally: అన్నట్టు
indefinitely: నిరవధికంగా
inside-adv: లోపల
instinctively: అప్రయత్నంగా
irrevocably: శాశ్వతంగా
just: ఇప్పుడే
last-night: నిన్న రాత్రి
late-adv: ఆలస్యంగా
later: తర్వాత
legally: చట్టబద్ధంగా
long-ago: ఎప్పుడో
long-time: చాలాకాలం
loudly: గట్టిగా
necessarily: తప్పనిసరిగా
nervously: కంగారుగా
never: ఎప్పుడూ లేదు
nevertheless: అయినా
normally: మామూలుగా
notoriously: పేరుమోసినట్టుగా
now: ఇప్పుడు
of-course: తప్పకుండా
often: తరచుగా
on-reflection: ఆలోచించి చూస్తే
on-time: సమయానికి
once: ఒకసారి
once-formerly: ఒకప్పుడు
one-day: ఒకరోజు
online: ఆన్‌లైన్‌లో
outdoors: ఆరుబయట
outside-adv: బయట
overnight: రాత్రికి రాత్రే
patiently: ఓపికగా
perhaps: బహుశా
precisely: సరిగ్గా
probably: బహుశా
proudly: గర్వంగా
quickly: త్వరగా
quietly: నిశ్శబ్దంగా
quite-possibly: బహుశా
rarely: అరుదుగా
rather: కాస్త
really: నిజంగా
reluctantly: అయిష్టంగా
respectively: వరుసగా
right-direction: కుడివైపు
secretly: రహస్యంగా
seldom: అరుదుగా
significantly: గణనీయంగా
silently: మౌనంగా
simply: కేవలం
slightly: కాస్త
slowly: నెమ్మదిగా
smugly: ధీమాగా
sometimes: అప్పుడప్పుడు
somewhat: కొంతవరకు
soon: త్వరగా
still: ఇంకా
substantially: గణనీయంగా
suddenly: హఠాత్తుగా
sufficiently: తగినంత
surreptitiously: దొంగచాటుగా
terribly: విపరీతంగా
there: అక్కడ
today: ఈరోజు
together: కలిసి
tomorrow: రేపు
tonight: ఈ రాత్రి
twice: రెండుసార్లు
unfortunately: దురదృష్టవశాత్తు
unusually: అసాధారణంగా
upstairs: మేడ మీద
usually: సాధారణంగా
warmly: ఆప్యాయంగా
well: బాగా
wholly: పూర్తిగా
wistfully: ఆశగా
yesterday: నిన్న
yet: ఇంకా
