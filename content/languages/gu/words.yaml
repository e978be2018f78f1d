mia: મિયા
ms-novak: નોવાક મેડમ
nina: નીના
sara: સારા
leo: લિયો
mr-silva: સિલ્વા સાહેબ
omar: ઓમર
tom: ટૉમ
cairo: કૈરો
canada: કેનેડા
india: ભારત
paris: પેરિસ
tokyo: ટોક્યો
a-few: થોડાક
a-little: થોડું
about: વિશે
about-to: તૈયારીમાં
across: આરપાર
after: પછી
against: સામે
ago: પહેલાં
all: બધું
along: ધારે ધારે
also: પણ
although: જોકે
among: વચ્ચે
and: અને
any: કોઈ પણ
anyone: કોઈ પણ
anything: કંઈ પણ
anything-but: જરાય નહીં
around: આસપાસ
as: તરીકે
as-if: જાણે
as-long-as: એ શરતે
as-soon-as: કે તરત
at: પર
because: કારણ કે
because-of: કારણે
before: પહેલાં
behind: પાછળ
between: વચ્ચે
both: બંને
but: પણ
but-rather: બલકે
by: દ્વારા
congratulations: અભિનંદન
despite: છતાં
down: નીચે
during: દરમિયાન
each-other: એકબીજા
eight: આઠ
either: કાં તો
enough: પૂરતું
even: સુધ્ધાં
even-if: તોપણ
every: દરેક
everyone: બધા
everything: બધું
excuse-me: માફ કરજો
far-from: ઊલટું
few: બહુ ઓછા
five: પાંચ
for: માટે
for-duration: સુધી
forty: ચાળીસ
four: ચાર
from: થી
he: તે
her: તેનું
his: તેનું
how: કેવી રીતે
how-long: કેટલો સમય
how-many: કેટલા
how-much: કેટલું
however: જોકે
i: હું
if: જો
in: માં
in-accordance-with: મુજબ
in-case: રખેને
in-front: આગળ
in-terms-of: દૃષ્ટિએ
in-view-of: જોતાં
instead-of: બદલે
into: માં
it: તે
its: તેનું
judging-by: પરથી
just-as: જેમ
least: સૌથી ઓછું
less: ઓછું
let-alone: તો દૂર
like-similar: જેવું
little-amount: ઓછું
many: ઘણા
million: દસ લાખ
more: વધારે
most: સૌથી વધારે
much: ઘણું
my: મારું
near: પાસે
neither: ન તો
next-to: બાજુમાં
nine: નવ
no: ના
no-matter: ગમે તે
no-sooner: કે તરત
nobody: કોઈ નહીં
none: જરાય નહીં
nor: ન
not: નહીં
nothing: કંઈ નહીં
oclock: વાગ્યે
of: નું
on: પર
on-condition-that: એ શરતે
one: એક
one-general: માણસ
only: ફક્ત
or: અથવા
other: બીજું
otherwise: નહીંતર
our: અમારું
out: બહાર
outside-of: બહાર
over: ઉપર
owing-to: લીધે
own: પોતાનું
please: કૃપા કરીને
plenty: પુષ્કળ
provided-that: એ શરતે
self: પોતે
several: કેટલાક
she: તે
since: ત્યારથી
six: છ
so: એટલે
so-degree: એટલું
so-that: જેથી
some: થોડું
someone: કોઈક
something: કંઈક
sorry: માફ કરજો
such: આવું
ten: દસ
than: કરતાં
thank-you: આભાર
that: પેલું
that-clause: કે
their: તેમનું
then: પછી
they: તેઓ
thirty: ત્રીસ
this: આ
three: ત્રણ
through: માંથી
throughout: આખો વખત
thus: તેમ
to: તરફ
too: વધારે પડતું
toward: તરફ
twelve: બાર
twenty: વીસ
two: બે
under: નીચે
unless: સિવાય કે
until: સુધી
up: ઉપર
very: બહુ
we: અમે
what: શું
whatever: જે કંઈ
when: ક્યારે
when-link: જ્યારે
where: ક્યાં
where-from: ક્યાંથી
where-link: જ્યાં
where-to: ક્યાં
whereas: જ્યારે
wherever: જ્યાં પણ
whether: કે નહીં
which: કયું
whichever: જે પણ
while: તે દરમિયાન
who: કોણ
whoever: જે કોઈ
whose: કોનું
whose-link: જેનું
why: કેમ
with: સાથે
with-all-due-respect: પૂરા આદર સાથે
with-regard-to: સંદર્ભે
within: અંદર
without: વગર
yes: હા
you: તમે
you-plural: તમે
your: તમારું
abhor: ધિક્કારવું
accept: સ્વીકારવું
accrue: ચડવું
act: વર્તવું
add: ઉમેરવું
adhere: પાલન કરવું
admire: વખાણવું
admit: કબૂલવું
adore: ખૂબ ગમવું
affect: અસર કરવી
afford: પોસાવું
agree-consent: સંમત થવું
alleviate: હળવું કરવું
allot: ફાળવવું
analyze: વિશ્લેષણ કરવું
announce: જાહેર કરવું
answer: જવાબ આપવો
apologize: માફી માગવી
appear: દેખાવું
appreciate: કદર કરવી
argue: ઝઘડવું
arise: ઊભું થવું
arrest: ધરપકડ કરવી
arrive: પહોંચવું
ask: પૂછવું
ask-for: માગવું
ask-request: કહેવું
attack: હુમલો કરવો
attend: હાજર રહેવું
attract: આકર્ષવું
automate: સ્વચાલિત કરવું
avoid: ટાળવું
babysit: બાળક સાચવવું
bake: બેક કરવું
bark: ભસવું
be: હોવું
become: બનવું
beg: આજીજી કરવી
begin: શરૂ કરવું
believe: માનવું
belong: માલિકીનું હોવું
bequeath: વારસામાં આપવું
blame: દોષ દેવો
blow: ફૂંકાવું
boil: બાફવું
book-verb: બુક કરવું
borrow: ઉછીનું લેવું
break-down: બગડવું
break-intransitive: તૂટવું
bring: લાવવું
brood: જીવ બાળવો
build: બાંધવું
burn: બાળવું
burn-intransitive: બળવું
buy: ખરીદવું
call: ફોન કરવો
call-name: કહેવું
calm-verb: શાંત પાડવું
can: શકવું
cancel: રદ કરવું
carry: ઊંચકવું
catch: પકડવું
catch-fire: સળગવું
catch-transport: પકડવું
cause: કારણ બનવું
celebrate: ઊજવવું
change: બદલવું
change-intransitive: બદલાવું
change-mind: વિચાર બદલવો
charge-battery: ચાર્જ કરવું
cheat-swindle: છેતરવું
check: તપાસવું
chew: ચાવવું
choose: પસંદ કરવું
chop: સમારવું
clap: તાળી પાડવી
clean-verb: સાફ કરવું
clear-disperse: હટવું
climb: ચડવું
close: બંધ કરવું
clutch: જકડવું
collaborate: સાથે કામ કરવું
collect: ભેગું કરવું
collide: અથડાવું
come: આવવું
commute: આવજા કરવી
compare: સરખાવવું
complain: ફરિયાદ કરવી
complicate: ગૂંચવવું
comply: પાલન કરવું
concede: માનવું
concentrate: ધ્યાન આપવું
conclude: તારણ કાઢવું
condone: ચલાવી લેવું
confess: કબૂલવું
confide: મનની વાત કહેવી
confirm: પાકું કરવું
confuse-mix-up: ગોટાળો કરવો
consider: વિચાર કરવો
consider-regard: ગણવું
consult: સલાહ લેવી
contain: ધરાવવું
continue: ચાલુ રાખવું
cook: રાંધવું
cooperate: સહકાર આપવો
cost: ખર્ચ થવો
cough: ખાંસવું
crawl: સરકવું
create: બનાવવું
creep: દબાતે પગલે જવું
criticize: ટીકા કરવી
cross: ઓળંગવું
cry: રડવું
cut: કાપવું
damage-verb: નુકસાન કરવું
dance: નાચવું
daydream: દિવાસ્વપ્ન જોવું
deceive: છેતરવું
decide: નક્કી કરવું
decline: ના પાડવી
decorate: સજાવવું
deliver: પહોંચાડવું
demand: માગણી કરવી
demolish: તોડી પાડવું
depend: આધાર રાખવો
deprive: વંચિત રાખવું
descend: ઊતરવું
describe: વર્ણવવું
design-verb: ડિઝાઇન કરવું
destroy: નાશ કરવો
die: ગુજરી જવું
diminish: ઘટવું
dine: જમવું
disappear: ગાયબ થવું
discover: શોધી કાઢવું
discuss: ચર્ચા કરવી
disperse: વિખેરાવું
do: કરવું
donate: દાનમાં આપવું
draw: દોરવું
drink: પીવું
drive: ચલાવવું
drown: ડૂબવું
dye: રંગવું
eat: ખાવું
ebb: ઓસરવું
echo-verb: ગુંજવું
edit: સંપાદન કરવું
emulate: અનુસરવું
end-verb: પૂરું થવું
enter: પ્રવેશવું
estimate: અંદાજ કાઢવો
evoke: જગાડવું
exaggerate: અતિશયોક્તિ કરવી
examine: તપાસવું
excuse-verb: વાજબી ઠેરવવું
exist: હોવું
exit: બહાર નીકળવું
expect: અપેક્ષા રાખવી
expire: મુદત પૂરી થવી
explain: સમજાવવું
express: વ્યક્ત કરવું
fabricate: ઉપજાવી કાઢવું
fail: નિષ્ફળ જવું
fail-to: ચૂકવું
fall: પડવું
fall-asleep: ઊંઘી જવું
fear-verb: ડરવું
feed: ખવડાવવું
feel: અનુભવવું
feign: ઢોંગ કરવો
fight: લડવું
finance-verb: ધિરાણ આપવું
find: મળવું
finish: પૂરું કરવું
finish-rank: ક્રમે આવવું
fish-verb: માછલી પકડવી
fit: બંધ બેસવું
fix: ઠીક કરવું
flatter: ખુશામત કરવી
flicker: ઝબૂકવું
flourish: ફાલવું
fluctuate: વધઘટ થવી
fly: ઊડવું
follow: અનુસરવું
follow-advice: માનવું
follow-logically: ફલિત થવું
forfeit: ગુમાવવું
forget: ભૂલવું
forgive: માફ કરવું
formulate: રજૂ કરવું
frown: ભવાં ચડાવવાં
fry: તળવું
fulfill: નિભાવવું
gasp: શ્વાસ થંભી જવો
gather: ભેગા થવું
gaze: જોઈ રહેવું
get: મેળવવું
giggle: ખીખી કરવું
give: આપવું
gnaw: કરડવું
go: જવું
go-out: બહાર જવું
go-shopping: ખરીદી કરવા જવું
grab: પકડવું
grow: વધવું
grow-up: ઊછરવું
grumble: બબડવું
haggle: ભાવતાલ કરવો
hand-out: વહેંચવું
hand-verb: સોંપવું
hang: લટકવું
happen: થવું
harm-verb: નુકસાન કરવું
hate: નફરત કરવી
have: પાસે હોવું
hear: સાંભળવું
help: મદદ કરવી
herald: એંધાણ આપવાં
hesitate: ખચકાવું
hinder: અવરોધવું
hire: નોકરીએ રાખવું
hit: મારવું
hold: પકડવું
hold-event: યોજવું
honk: હૉર્ન વગાડવું
huddle: ટોળે વળવું
hug: ભેટવું
hunt: શિકાર કરવો
hurt-injure: ઈજા કરવી
identify: ઓળખવું
ignore: અવગણવું
include: સમાવવું
influence-verb: પ્રભાવિત કરવું
inherit: વારસામાં મળવું
insist: આગ્રહ રાખવો
inspire: પ્રેરણા આપવી
interrupt: વચ્ચે બોલવું
interview-verb: ઇન્ટરવ્યૂ લેવો
invite: બોલાવવું
iron-verb: ઇસ્ત્રી કરવી
itch: ખંજવાળ આવવી
keep: રાખવું
keep-store: રાખવું
kiss: ચૂમવું
knit: ગૂંથવું
know: જાણવું
know-person: ઓળખવું
lack: ખૂટવું
lament: શોક કરવો
land-verb: ઊતરવું
last-verb: ચાલવું
laugh: હસવું
lead-to: પરિણમવું
learn: શીખવું
leave: નીકળવું
leave-behind: મૂકવું
leave-in-state: કરી મૂકવું
lend: ઉછીનું આપવું
let: કરવા દેવું
lie: પડ્યું હોવું
like: ગમવું
listen: સાંભળવું
live: રહેવું
lock: તાળું મારવું
look: જોવું
look-for: શોધવું
look-seem: દેખાવું
lose: ગુમાવવું
lose-game: હારવું
love: ચાહવું
maintain: જાળવવું
make: બનાવવું
manage: પાર પાડવું
march-verb: કૂચ કરવી
may: શક્ય હોવું
may-allowed: છૂટ હોવી
mean: અર્થ થવો
measure: માપવું
mediate: મધ્યસ્થી કરવી
meet: મળવું
meet-satisfy: સંતોષવું
melt: પીગળવું
mention: ઉલ્લેખ કરવો
misplace: આડે હાથે મૂકવું
miss: ચૂકવું
miss-event: ચૂકવું
misunderstand: ખોટું સમજવું
move: હલવું
multiply: વધવું
must: કરવું પડવું
must-deduction: હશે
need: જરૂર હોવી
neglect: ઉપેક્ષા કરવી
nod: માથું હલાવવું
notice: ધ્યાનમાં આવવું
obey: પાળવું
offend: દૂભવવું
offer: ઑફર કરવું
open: ખોલવું
order: મંગાવવું
outweigh: ચડી જવું
overestimate: વધારે આંકવું
oversee: દેખરેખ રાખવી
own-verb: માલિક હોવું
pack: પૅક કરવું
paint: રંગવું
pass: પસાર થવું
pass-exam: પાસ થવું
pay: ચૂકવવું
peel: છોલવું
perch: બેસવું
pin-verb: પિનથી લગાવવું
plan-verb: યોજના કરવી
play: રમવું
play-music: વગાડવું
plummet: ગગડવું
plunge: ઝંપલાવવું
portray: દર્શાવવું
postpone: મુલતવી રાખવું
pounce: તરાપ મારવી
pound-beat: ધડકવું
practice-verb: મહાવરો કરવો
praise: વખાણ કરવાં
prefer: પસંદ કરવું
prepare: તૈયાર કરવું
press: દબાવવું
print: છાપવું
prolong: લંબાવવું
promise: વચન આપવું
pronounce: ઉચ્ચારવું
protect: રક્ષણ કરવું
prove: સાબિત કરવું
provoke: જગાડવું
publish: પ્રકાશિત કરવું
pull: ખેંચવું
push: ધકેલવું
put: મૂકવું
rain-verb: વરસાદ પડવો
raise: વધારવું
raise-question: ઉઠાવવું
reach: પહોંચવું
read: વાંચવું
realize: સમજાવું
reassure: ધરપત આપવી
rebuild: ફરી બાંધવું
rebuke: ઠપકો આપવો
receive: મળવું
recognize: ઓળખવું
recommend: ભલામણ કરવી
reduce: ઘટાડવું
refund-verb: પરત કરવું
refuse: ના પાડવી
register: નોંધણી કરાવવી
regret: અફસોસ કરવો
reject: નકારવું
relax: આરામ કરવો
rely: આધાર રાખવો
remain: રહેવું
remember: યાદ આવવું
reminisce: વાગોળવું
remove: કાઢવું
renew: રિન્યૂ કરાવવું
renovate: નવું કરાવવું
rent-verb: ભાડે લેવું
repair: રિપેર કરવું
repay: ભરપાઈ કરવું
reply: જવાબ આપવો
report-verb: અહેવાલ આપવો
require: જરૂરી હોવું
rescue: બચાવવું
resent: નારાજ થવું
resign: રાજીનામું આપવું
respect-verb: માન આપવું
respond: જવાબ આપવો
return: પાછા ફરવું
revise: સુધારવું
ring-verb: વાગવું
rise: વધવું
rub: ચોળવું
ruin: બગાડવું
rumble: ધણધણવું
run: દોડવું
run-away: ભાગી જવું
rush-in: ધસી આવવું
rustle: સળવળવું
sacrifice-verb: ભોગ આપવો
sail: હંકારવું
save: બચાવવું
save-economize: બચાવવું
save-money: બચાવવું
say: કહેવું
scrutinize: ચકાસવું
search: શોધવું
search-through: ફંફોસવું
see: જોવું
seem: લાગવું
sell: વેચવું
send: મોકલવું
serve: પીરસવું
set-clock: ઘડિયાળ મેળવવી
share: વહેંચવું
shave: દાઢી કરવી
shimmer: ઝગમગવું
should: જોઈએ
shout: બૂમ પાડવી
show: બતાવવું
shrink: ઘટવું
sigh: નિસાસો નાખવો
sign: સહી કરવી
sing: ગાવું
singe: દાઝવું
sink-verb: ડૂબવું
sit: બેસવું
sit-down: બેસી જવું
skew: વિકૃત કરવું
sleep: ઊંઘવું
smell: ગંધ આવવી
smile: મલકાવું
snore: નસકોરાં બોલાવવાં
solve: ઉકેલવું
sound-verb: લાગવું
speak: બોલવું
speculate: અટકળ કરવી
spend: ખર્ચવું
spend-time: વિતાવવું
sprout: ઊગવું
squander: વેડફવું
stand: ઊભા રહેવું
stand-up: ઊભા થવું
stare: તાકવું
start: શરૂ કરવું
stay: રહેવું
steal: ચોરવું
step-verb: પગ મૂકવો
stipulate: ઠરાવવું
stir: હલાવવું
stop: અટકવું
stop-doing: બંધ કરવું
study: ભણવું
submit: જમા કરાવવું
subsidize: આર્થિક સહાય આપવી
substantiate: પુરવાર કરવું
succeed: સફળ થવું
succumb: વશ થવું
suffer: પીડાવું
suffice: પૂરતું હોવું
suggest: સૂચવવું
support: ટેકો આપવો
survive: ટકવું
suspect: શંકા હોવી
swap: અદલાબદલી કરવી
sweep: વાળવું
swim: તરવું
take: લેવું
take-medicine: લેવું
take-out: કાઢવું
take-part: ભાગ લેવો
take-somewhere: લઈ જવું
take-time: સમય લાગવો
take-transport: પકડવું
talk: વાત કરવી
taste-verb: ચાખવું
teach: શીખવવું
teem: ઊભરાવું
tell: કહેવું
tell-instruct: કહેવું
tend: વલણ હોવું
test-verb: ચકાસવું
thank: આભાર માનવો
think: વિચારવું
throw: ફેંકવું
tidy-verb: ગોઠવવું
tie: બાંધવું
touch: અડવું
translate: અનુવાદ કરવો
travel: મુસાફરી કરવી
treat-medically: સારવાર કરવી
trust: ભરોસો કરવો
try: પ્રયત્ન કરવો
try-on: પહેરી જોવું
turn: વળવું
turn-back: પાછા વળવું
turn-off: બંધ કરવું
turn-out: ખબર પડવી
underestimate: ઓછું આંકવું
understand: સમજવું
unpack: ખાલી કરવું
unplug: પ્લગ કાઢવો
unravel: ઉકેલવું
update: અપડેટ કરવું
use: વાપરવું
value-verb: કદર કરવી
vanish: ગાયબ થવું
vindicate: સાચું ઠેરવવું
visit: મુલાકાત લેવી
wait: રાહ જોવી
wake-up: જાગવું
walk: ચાલવું
want: ઇચ્છવું
warn: ચેતવવું
wash: ધોવું
waste: બગાડવું
watch: જોવું
weaken: નબળું પાડવું
wear: પહેરવું
whisper: ગુસપુસ કરવી
win: જીતવું
wish: ઇચ્છવું
withdraw: ખસી જવું
wonder: પ્રશ્ન થવો
work: કામ કરવું
work-function: ચાલવું
worry: ચિંતા કરવી
worry-someone: સતાવવું
write: લખવું
yawn: બગાસું ખાવું
ability: ક્ષમતા
accident: અકસ્માત
accountant: એકાઉન્ટન્ટ
accuracy: ચોકસાઈ
address: સરનામું
admirer: ચાહક
advantage: ફાયદો
advertising: જાહેરાત
advice: સલાહ
afternoon: બપોર
agility: ચપળતા
agreement: કરાર
airline: એરલાઇન
airport: એરપોર્ટ
alarm-clock: એલાર્મ ઘડિયાળ
amateur: બિનવ્યાવસાયિક
amazement: આશ્ચર્ય
amount: પ્રમાણ
animal: પ્રાણી
ankle: ઘૂંટી
annex: ઉપભવન
anniversary: વર્ષગાંઠ
anonymity: ઓળખની ગુપ્તતા
answer-noun: જવાબ
anthology: સંચય
anthropology: માનવશાસ્ત્ર
apartment: ફ્લૅટ
apology: માફી
applause: તાળીઓ
apple: સફરજન
appliance: ઉપકરણ
applicant: અરજદાર
application: અરજી
appointment: એપોઇન્ટમેન્ટ
apprentice: તાલીમાર્થી
apprenticeship: તાલીમ
april: એપ્રિલ
aptitude: આવડત
architect: આર્કિટેક્ટ
architecture: સ્થાપત્ય
area: વિસ્તાર
argument-quarrel: ઝઘડો
armchair: આરામખુરશી
army: સેના
article: લેખ
artifact: પુરાવશેષ
artist: કલાકાર
assistant: મદદનીશ
attention: ધ્યાન
audience: શ્રોતાઓ
authenticity: અસલિયત
author: લેખક
back-body: પીઠ
backpack: બૅકપૅક
backup: બૅકઅપ
bag: બૅગ
baker: બેકરીવાળો
bakery: બેકરી
balcony: બાલ્કની
bank: બૅન્ક
banker: બૅન્કર
basement: ભોંયરું
basket: ટોપલી
bathroom: બાથરૂમ
beach: દરિયાકિનારો
beard: દાઢી
bed: પલંગ
bedroom: બેડરૂમ
bee: મધમાખી
beginner: શિખાઉ
beginning: શરૂઆત
behavior: વર્તન
bell: ઘંટ
belongings: સામાન
bench: બાંકડો
beneficiary: લાભાર્થી
bestseller: બેસ્ટસેલર
bicycle: સાઇકલ
bill: બિલ
biodiversity: જૈવવિવિધતા
biology: જીવવિજ્ઞાન
birthday: જન્મદિવસ
blanket: ધાબળો
blister: ફોલ્લો
boat: હોડી
body: શરીર
bone: હાડકું
book: પુસ્તક
booking: બુકિંગ
border: સરહદ
boss: બૉસ
bottle: બોટલ
bottom: તળિયું
bouquet: ગુલદસ્તો
bowl: વાટકો
box: ખોખું
bracelet: કડું
branch: ડાળી
bread: બ્રેડ
breakfast: નાસ્તો
brevity: ટૂંકાણ
bribe: લાંચ
bridge: પુલ
brochure: પુસ્તિકા
budget: બજેટ
building: મકાન
burglar: ચોર
bus: બસ
butter: માખણ
button: બટન
buyer: ખરીદદાર
cabbage: કોબી
cable: કેબલ
cafe: કાફે
cake: કેક
calamity: આફત
calculation: ગણતરી
campaign: ઝુંબેશ
candidate: ઉમેદવાર
candle: મીણબત્તી
canoe: નાવડી
car: ગાડી
carpenter: સુથાર
carrot: ગાજર
case: સંજોગ
castle: કિલ્લો
cat: બિલાડી
cave: ગુફા
ceiling: છત
celebrity: સેલિબ્રિટી
cellar: ભોંયરું
cello: ચેલો
century: સદી
chair: ખુરશી
change-noun: ફેરફાર
chapter: પ્રકરણ
character-story: પાત્ર
cheese: ચીઝ
cherry: ચેરી
chess: ચેસ
child: બાળક
chimney: ચીમની
chocolate: ચૉકલેટ
circle: વર્તુળ
claim-noun: દાવો
classroom: વર્ગખંડ
client: ગ્રાહક
climate: આબોહવા
clinic: દવાખાનું
clock: ઘડિયાળ
closet: કબાટ
closing-time: બંધ થવાનો સમય
coal: કોલસો
coast: દરિયાકાંઠો
coat: કોટ
coffee: કૉફી
cold-noun: ઠંડી
collaboration: સહયોગ
collapse-noun: પતન
colleague: સહકર્મી
collection: સંગ્રહ
color: રંગ
commodity: જણસ
communication: સંદેશાવ્યવહાર
community: સમાજ
companionship: સંગાથ
company: કંપની
compensation: વળતર
competition: સ્પર્ધા
complaint: ફરિયાદ
concern: ચિંતા
concert: કૉન્સર્ટ
conductor: સંગીત સંચાલક
conference: પરિષદ
conference-room: સભાખંડ
confidence: આત્મવિશ્વાસ
conjecture: અટકળ
consternation: ગભરાટ
constraint: મર્યાદા
consultation: મસલત
contest: સ્પર્ધા
contract: કરાર
contractor: કૉન્ટ્રાક્ટર
cook-noun: રસોઇયો
cookie: કૂકી
cooking: રસોઈ
copy: નકલ
copy-imitation: નકલ
corner: નાકું
corporation: કંપની
correlation: સહસંબંધ
cost-noun: ખર્ચ
cottage: બંગલી
counsel: સલાહ
country: દેશ
countryside: ગામડું
course-direction: દિશા
criterion: માપદંડ
critic: સમીક્ષક
criticism: ટીકા
crowd: ટોળું
crumb: ભૂકો
cup: કપ
curator: ક્યુરેટર
current-water: વહેણ
curtain: પડદો
customer: ગ્રાહક
cyclist: સાઇકલસવાર
damage: નુકસાન
data: ડેટા
date: તારીખ
daughter: દીકરી
dawn: પરોઢ
day: દિવસ
daytime: દિવસ
debt: દેવું
decade: દાયકો
deceit: કપટ
decision: નિર્ણય
degree: હદ
delay: વિલંબ
delivery: ડિલિવરી
demolition: ધ્વંસ
dentist: દાંતના ડૉક્ટર
deposit: ડિપોઝિટ
derision: ઉપહાસ
desert: રણ
design: ડિઝાઇન
desire: ઇચ્છા
desk: ટેબલ
dessert: મીઠાઈ
diagram: આકૃતિ
difference: તફાવત
dinner: રાતનું જમવાનું
diploma: ડિપ્લોમા
director: ડિરેક્ટર
discount: ડિસ્કાઉન્ટ
discovery: શોધ
dismay: નિરાશા
dishes: વાસણ
dispute: વિવાદ
doctor: ડૉક્ટર
document: દસ્તાવેજ
dog: કૂતરો
doll: ઢીંગલી
door: દરવાજો
doubt-noun: શંકા
draft: મુસદ્દો
drawback: ગેરફાયદો
drawing: ચિત્ર
dress: ડ્રેસ
driver: ડ્રાઇવર
drought: દુકાળ
drudgery: વૈતરું
duty: ફરજ
eagle: ગરુડ
ear: કાન
economy: અર્થતંત્ર
editor: સંપાદક
egg: ઈંડું
electricity: વીજળી
elephant: હાથી
elevator: લિફ્ટ
embassy: એમ્બેસી
employee: કર્મચારી
employer: માલિક
end: છેડો
ending: અંત
energy: ઊર્જા
engine: એન્જિન
engineer: ઇજનેર
english: અંગ્રેજી
entrance: પ્રવેશદ્વાર
envelope: પરબીડિયું
environment: પર્યાવરણ
equipment: સાધનો
evening: સાંજ
evidence: પુરાવો
exam: પરીક્ષા
exhibition: પ્રદર્શન
experience: અનુભવ
experiment: પ્રયોગ
expert: નિષ્ણાત
explanation: સમજૂતી
explosion: ધડાકો
extent: હદ
extinction: લોપ
eye: આંખ
fabric: કાપડ
face: ચહેરો
fact: હકીકત
factory: કારખાનું
fame: ખ્યાતિ
family: પરિવાર
farm: ખેતર
father: પિતા
fatigue: થાક
fear: ડર
fence: વાડ
ferry: ફેરી
festival: ઉત્સવ
fever: તાવ
field: ખેતર
figure-number: આંકડો
figure-person: આકૃતિ
final-match: ફાઇનલ
finger: આંગળી
fire-blaze: આગ
firefighter: બંબાવાળો
fireplace: સગડી
fish: માછલી
flattery: ખુશામત
flavor: સ્વાદ
flaw: ખામી
flight: ફ્લાઇટ
flood: પૂર
flower: ફૂલ
flute: વાંસળી
fog: ધુમ્મસ
food: ખોરાક
food-additive: ખાદ્ય ઉમેરણ
foot: પગ
forecast: આગાહી
fossil: અશ્મિ
fountain: ફુવારો
friday: શુક્રવાર
fridge: ફ્રિજ
friend: મિત્ર
friendship: મિત્રતા
fruit: ફળ
frustration: અકળામણ
frying-pan: તવો
furniture: ફર્નિચર
future: ભવિષ્ય
gale: તોફાની પવન
gallery: ગૅલરી
garage: ગૅરેજ
garden: બગીચો
gardener: માળી
garlic: લસણ
gate: ઝાંપો
gem: રત્ન
genius: જિનિયસ
gift: ભેટ
glasses: ચશ્માં
glove: હાથમોજું
goalkeeper: ગોલકીપર
goods: માલ
goose: હંસ
gourmet: સ્વાદરસિયો
graduation: ગ્રૅજ્યુએશન
grass: ઘાસ
grievance: ફરિયાદ
guest: મહેમાન
guidebook: ગાઇડબુક
guitar: ગિટાર
gym: જિમ
habit: ટેવ
hand: હાથ
happiness: સુખ
harbor: બંદર
hat: ટોપી
head: માથું
headline: મથાળું
heart: હૃદય
heating: હીટિંગ
hedge: વાડ
helicopter: હેલિકૉપ્ટર
helmet: હેલ્મેટ
help-noun: મદદ
hero: નાયક
hero-brave: હીરો
heroine: નાયિકા
highway: હાઇવે
hill: ટેકરી
holiday: રજા
home: ઘર
honey: મધ
hospital: હૉસ્પિટલ
hostel: હૉસ્ટેલ
hotel: હોટેલ
hour: કલાક
house: ઘર
hunger: ભૂખ
husband: પતિ
hypothesis: પરિકલ્પના
ice: બરફ
ice-cream: આઇસક્રીમ
idea: વિચાર
idiosyncrasy: ખાસિયત
illness: માંદગી
income: આવક
infection: ચેપ
ingredient: સામગ્રી
inheritance: વારસો
injustice: અન્યાય
insect: જીવડું
inside: અંદરનો ભાગ
inspection: તપાસ
instrument: વાદ્ય
insurance: વીમો
intention: ઇરાદો
interest-money: વ્યાજ
intermediary: મધ્યસ્થી
intuition: કોઠાસૂઝ
investigation: તપાસ
investor: રોકાણકાર
invoice: બિલ
iron: લોખંડ
island: ટાપુ
itinerary: પ્રવાસમાર્ગ
jacket: જૅકેટ
jam: જામ
jargon: પરિભાષા
jazz: જાઝ
job: નોકરી
job-interview: ઇન્ટરવ્યૂ
journalism: પત્રકારત્વ
journalist: પત્રકાર
journey: મુસાફરી
joy: આનંદ
judge-contest: નિર્ણાયક
judgment: વિવેકબુદ્ધિ
juice: જ્યૂસ
key: ચાવી
kind: પ્રકાર
kitchen: રસોડું
kitten: બિલાડીનું બચ્ચું
knack: ફાવટ
knife: છરી
laboratory: પ્રયોગશાળા
lack-noun: અભાવ
ladder: નિસરણી
lake: તળાવ
landlady: મકાનમાલિક
landlord: મકાનમાલિક
language: ભાષા
lap: ખોળો
laptop: લૅપટૉપ
lawyer: વકીલ
leak-noun: ગળતર
lease: ભાડાકરાર
lecture: વ્યાખ્યાન
lesson: પાઠ
letter: પત્ર
lettuce: લેટસ
library: પુસ્તકાલય
life: જીવન
light: પ્રકાશ
light-lamp: લાઇટ
lighting: રોશની
likelihood: સંભાવના
list: યાદી
loan: લોન
logo: લોગો
loss: નુકસાન
luck: નસીબ
luggage: સામાન
malfunction: ખામી
malice: દ્વેષ
man: માણસ
manager: મૅનેજર
manufacturer: ઉત્પાદક
manuscript: હસ્તપ્રત
map: નકશો
marathon: મૅરેથોન
mark: નિશાન
market: બજાર
marriage: લગ્નજીવન
masterpiece: ઉત્કૃષ્ટ કૃતિ
material: સામગ્રી
matter: બાબત
meadow: ઘાસનું મેદાન
meal: ભોજન
meaning: અર્થ
meat: માંસ
mechanic: મિકેનિક
mechanism: યંત્ર
medal: ચંદ્રક
medication: દવા
medicine: દવા
meeting: મીટિંગ
melody: ધૂન
memory: યાદશક્તિ
memory-recollection: યાદ
menu: મેનુ
merger: વિલીનીકરણ
merit: ગુણવત્તા
message: સંદેશો
method: પદ્ધતિ
methodology: કાર્યપદ્ધતિ
microscope: માઇક્રોસ્કોપ
middle: વચલો ભાગ
midnight: મધરાત
milk: દૂધ
mill: ઘંટી
millionaire: કરોડપતિ
mind: મન
minute: મિનિટ
mirror: અરીસો
mistake: ભૂલ
misunderstanding: ગેરસમજ
mixture: મિશ્રણ
model-original: પ્રેરણા
moment: ક્ષણ
monday: સોમવાર
money: પૈસા
month: મહિનો
moonlight: ચાંદની
morning: સવાર
mother: મા
motorcycle: મોટરસાઇકલ
mountain: પહાડ
mountaineer: પર્વતારોહક
mouse: ઉંદર
mouth: મોં
movie: ફિલ્મ
museum: સંગ્રહાલય
mushroom: મશરૂમ
music: સંગીત
musical-instrument: વાદ્ય
mystery: રહસ્ય
name: નામ
nap: ઝોકું
necessity: જરૂરિયાત
necklace: હાર
neighbor: પડોશી
neighborhood: મહોલ્લો
news: સમાચાર
newspaper: છાપું
night: રાત
noise: અવાજ
noon: બપોર
north: ઉત્તર
nose: નાક
nostalgia: અતીતરાગ
note: ચિઠ્ઠી
novel: નવલકથા
number: નંબર
nurse: નર્સ
object: વસ્તુ
obligation: જવાબદારી
ocean: મહાસાગર
offer-noun: ઑફર
office: ઑફિસ
old-age: ઘડપણ
older-brother: મોટો ભાઈ
olive: ઑલિવ
onion: ડુંગળી
opinion: અભિપ્રાય
optimist: આશાવાદી
option: વિકલ્પ
orchard: વાડી
orchestra: વાદ્યવૃંદ
origin: મૂળ
outcome: પરિણામ
outset: શરૂઆત
outside: બહારનો ભાગ
owl: ઘુવડ
package: પાર્સલ
page: પાનું
pain: દુખાવો
painting: ચિત્ર
pan: તવો
pancake: પૂડલો
panorama: નજારો
parasite: પરોપજીવી
parent: માબાપ
park: બાગ
parrot: પોપટ
part: ભાગ
participant: સહભાગી
party: પાર્ટી
party-contract: પક્ષકાર
passenger: મુસાફર
passport: પાસપોર્ટ
past-noun: ભૂતકાળ
pasta: પાસ્તા
path: કેડી
patience: ધીરજ
patient: દર્દી
payment: ચુકવણી
peach: પીચ
peanut: મગફળી
pear: નાસપતી
peasant: ખેડૂત
pedestrian: રાહદારી
pencil: પેન્સિલ
peninsula: દ્વીપકલ્પ
pension: પેન્શન
people: લોકો
person: વ્યક્તિ
pessimist: નિરાશાવાદી
pharmacy: દવાની દુકાન
philanthropist: દાનવીર
phone: ફોન
photo: ફોટો
piano: પિયાનો
picnic: પિકનિક
pie: પાઇ
piece: ટુકડો
pigeon: કબૂતર
pill: ગોળી
pine-tree: ચીડનું ઝાડ
pineapple: અનાનસ
pizza: પિઝા
place: જગ્યા
plan: યોજના
plane: વિમાન
planet: ગ્રહ
plant: છોડ
plastic: પ્લાસ્ટિક
plate: થાળી
platform: પ્લૅટફૉર્મ
plumber: પ્લમ્બર
plumbing: પાઇપલાઇન
population: વસ્તી
porch: ઓટલો
portrait: ચિત્રણ
possibility: શક્યતા
postcard: પોસ્ટકાર્ડ
posterity: ભાવિ પેઢી
pot: તપેલી
potato: બટાકો
precision: ચોકસાઈ
preconception: પૂર્વગ્રહ
predecessor: પુરોગામી
presentation: પ્રેઝન્ટેશન
price: ભાવ
printer: પ્રિન્ટર
prize: ઇનામ
problem: સમસ્યા
procedure: પ્રક્રિયા
profession: વ્યવસાય
professional-noun: વ્યાવસાયિક
professor: પ્રોફેસર
profit: નફો
profitability: નફાકારકતા
progress: પ્રગતિ
project: પ્રોજેક્ટ
proof: સાબિતી
proposal: દરખાસ્ત
proposition: પ્રસ્તાવ
publisher: પ્રકાશક
pumpkin: કોળું
puppy: ગલૂડિયું
purpose: હેતુ
qualm: ખચકાટ
queen: રાણી
question: પ્રશ્ન
radiator: રેડિયેટર
rain: વરસાદ
rainbow: મેઘધનુષ
raincoat: રેઇનકોટ
reader: વાચક
reason: કારણ
reassurance: ધરપત
receipt: રસીદ
recipe: રેસિપી
recluse: એકાંતવાસી
reconciliation: સમાધાન
refrigerator: ફ્રિજ
refund: રિફંડ
region: પ્રદેશ
remark: ટિપ્પણી
remorse: પસ્તાવો
removal: નિકાલ
rent-noun: ભાડું
repair-noun: સમારકામ
report: અહેવાલ
reproach: ઠપકો
requirement: જરૂરિયાત
research: સંશોધન
researcher: સંશોધક
resemblance: સામ્ય
reservation: બુકિંગ
resident: રહેવાસી
resilience: ખમીર
resource: સંસાધન
restaurant: રેસ્ટોરન્ટ
restoration: જીર્ણોદ્ધાર
restroom: શૌચાલય
result: પરિણામ
rice: ભાત
rift: અણબનાવ
right-entitlement: અધિકાર
ring: વીંટી
risk: જોખમ
river: નદી
road: રસ્તો
rock: પથ્થર
room: ઓરડો
roommate: રૂમમેટ
route: રસ્તો
routine: દિનચર્યા
rug: ગાલીચો
rule: નિયમ
rumor: અફવા
runner: દોડવીર
sacrifice: ત્યાગ
safety: સલામતી
sailor: ખલાસી
salad: સલાડ
salary: પગાર
sale: વેચાણ
salt: મીઠું
sample: નમૂનો
sandal: સૅન્ડલ
sandwich: સૅન્ડવિચ
sarcasm: કટાક્ષ
saturday: શનિવાર
sauce: સૉસ
savings: બચત
scarf: સ્કાર્ફ
schedule: સમયપત્રક
scholarship: શિષ્યવૃત્તિ
school: શાળા
science: વિજ્ઞાન
scientist: વૈજ્ઞાનિક
scooter: સ્કૂટર
screenplay: પટકથા
seat: સીટ
second-time: સેકન્ડ
seed: બીજ
seedling: રોપો
seller: વેપારી
seminar: સેમિનાર
sequel: બીજો ભાગ
service-transport: સેવા
setback: અડચણ
shame: શરમ
share-stock: શેર
shelf: છાજલી
shift: પાળી
ship: જહાજ
shirt: શર્ટ
shoe: જૂતું
shoelace: બૂટની દોરી
shower: શાવર
side: બાજુ
side-effect: આડઅસર
silence: શાંતિ
silhouette: ઓળો
simplicity: સાદગી
situation: પરિસ્થિતિ
sketch: સ્કેચ
sketchbook: સ્કેચબુક
sleep-noun: ઊંઘ
slice: ટુકડો
smell-noun: ગંધ
smile-noun: સ્મિત
snail: ગોકળગાય
snowstorm: બરફનું તોફાન
soap: સાબુ
soccer: ફૂટબૉલ
sofa: સોફા
soil: માટી
solitude: એકાંત
solution: ઉકેલ
son: દીકરો
song: ગીત
sorrow: દુઃખ
soul: આત્મા
soup: સૂપ
south: દક્ષિણ
souvenir: સંભારણું
species: પ્રજાતિ
specimen: નમૂનો
speech: ભાષણ
spelling: જોડણી
spice: મસાલો
spider: કરોળિયો
spontaneity: સહજતા
spoon: ચમચી
spoonful: ચમચી
spring: વસંત
stain: ડાઘ
staircase: દાદર
stairs: દાદર
stamina: દમ
star: તારો
state: સ્થિતિ
station: સ્ટેશન
steel: સ્ટીલ
stew: રસાવાળું શાક
stomachache: પેટનો દુખાવો
store: દુકાન
storm: વાવાઝોડું
story: વાર્તા
stove: ચૂલો
stranger: અજાણી વ્યક્તિ
street: શેરી
strength: તાકાત
stress: તણાવ
strong-point: ખૂબી
student: વિદ્યાર્થી
studio: સ્ટુડિયો
study-noun: અભ્યાસ
subordinate: તાબેદાર
subsidy: અનુદાન
subtitle: સબટાઇટલ
suburb: ઉપનગર
success: સફળતા
sugar: ખાંડ
suit: સૂટ
suitcase: સૂટકેસ
summer: ઉનાળો
summit: શિખર
sunday: રવિવાર
sunrise: સૂર્યોદય
sunset: સૂર્યાસ્ત
supplier: સપ્લાયર
suspension: મોકૂફી
sweater: સ્વેટર
synopsis: સારાંશ
table: ટેબલ
tactic: યુક્તિ
talent: પ્રતિભા
task: કામ
taxi: ટૅક્સી
tea: ચા
teacher: શિક્ષક
tear: આંસુ
technical-drawing: નકશો
telescope: ટેલિસ્કોપ
temptation: લાલચ
tenacity: ખંત
tenant: ભાડૂત
tennis: ટેનિસ
terms: શરતો
terrace: અગાસી
terrain: ભૂપ્રદેશ
theater: નાટ્યગૃહ
theory: સિદ્ધાંત
thermometer: થર્મોમીટર
thesis: શોધનિબંધ
thief: ચોર
thing: વસ્તુ
thirst: તરસ
ticket: ટિકિટ
tide: ભરતી
time: સમય
time-occasion: વાર
times-period: સમય
timidity: શરમાળપણું
tomato: ટામેટું
tone: સૂર
top: ટોચ
tourist: પ્રવાસી
towel: ટુવાલ
town: શહેર
traffic: ટ્રાફિક
traffic-light: સિગ્નલ
train: ટ્રેન
tram: ટ્રામ
traveler: મુસાફર
tree: ઝાડ
trifle: નજીવી વાત
trip: પ્રવાસ
truck: ટ્રક
trust-noun: વિશ્વાસ
truth: સત્ય
tuesday: મંગળવાર
tulip: ટ્યૂલિપ
tunnel: બોગદું
umbrella: છત્રી
university: યુનિવર્સિટી
use-benefit: ફાયદો
vaccine: રસી
valley: ખીણ
value: મૂલ્ય
van: વૅન
vase: ફૂલદાની
vegetable: શાકભાજી
vegetation: વનસ્પતિ
ventilation: હવાઉજાસ
verge: અણી
vicinity: આસપાસનો વિસ્તાર
village: ગામ
villager: ગ્રામજન
vinegar: સરકો
violet: વાયોલેટ
violin: વાયોલિન
virtuoso: ઉસ્તાદ
visa: વિઝા
visit-noun: મુલાકાત
visitor: મુલાકાતી
voice: અવાજ
volcano: જ્વાળામુખી
volunteer: સ્વયંસેવક
wage: વેતન
wait-noun: પ્રતીક્ષા
waiter: વેઇટર
walk-noun: લટાર
wallet: પાકીટ
warning: ચેતવણી
washing-machine: વૉશિંગ મશીન
watch-noun: ઘડિયાળ
water: પાણી
waterfall: ધોધ
waterfront: કિનારો
wave: મોજું
way: રીત
way-route: રસ્તો
website: વેબસાઇટ
wedding: લગ્ન
wedding-dress: લગ્નનો ડ્રેસ
weed: નીંદણ
week: અઠવાડિયું
whale: વ્હેલ
wheat: ઘઉં
wife: પત્ની
wildflower: જંગલી ફૂલ
wind: પવન
window: બારી
winner: વિજેતા
winter: શિયાળો
woman: સ્ત્રી
wood: લાકડું
word: શબ્દ
work-noun: કામ
worker: કામદાર
workshop: વર્કશૉપ
world: દુનિયા
wound: ઘા
wrist: કાંડું
writer: લેખક
yacht: યૉટ
year: વર્ષ
yoga: યોગ
younger-sister: નાની બહેન
youth: યુવાની
zoology: પ્રાણીશાસ્ત્ર
able: સમર્થ
absurd: વાહિયાત
accustomed: ટેવાયેલું
additional: વધારાનું
affordable: કિફાયતી
afraid: ડરેલું
aghast: ડઘાયેલું
allergic: એલર્જીવાળું
alone: એકલું
ancient: પ્રાચીન
annual: વાર્ષિક
antique: પુરાણું
apprehensive: ચિંતિત
arduous: કઠિન
asleep: ઊંઘતું
astonished: ચકિત
austere: સાદું
averse: વિરોધી
bad: ખરાબ
beautiful: સુંદર
big: મોટું
black: કાળું
blue: વાદળી
brave: બહાદુર
bright: ઝળહળતું
brown: કથ્થઈ
bureaucratic: અમલદારશાહી
busy: વ્યસ્ત
callous: નિષ્ઠુર
candid: નિખાલસ
certain: ચોક્કસ
cheap: સસ્તું
chilly: ઠંડું
clean: ચોખ્ખું
clear: સ્પષ્ટ
close-adj: નજીકનું
closed: બંધ
coastal: દરિયાકાંઠાનું
cognitive: બૌદ્ધિક
cold: ઠંડું
comfortable: આરામદાયક
conciliatory: સમાધાનકારી
conscientious: નિષ્ઠાભર્યું
contemporary: સમકાલીન
contractual: કરાર મુજબનું
convenient: અનુકૂળ
convinced: ખાતરી પામેલું
correct: સાચું
counterproductive: નુકસાનકારક
cozy: હૂંફાળું
credible: વિશ્વસનીય
crowded: ભરચક
curious: જિજ્ઞાસુ
cynical: વાંકદેખું
daily: રોજનું
dangerous: જોખમી
daunting: કપરું
dear: વહાલું
delicious: સ્વાદિષ્ટ
delighted: ખુશખુશાલ
demanding: કડક
dense: ગાઢ
derelict: જર્જરિત
detailed: વિગતવાર
detrimental: હાનિકારક
different: જુદું
difficult: અઘરું
disparaging: અપમાનજનક
distant: દૂરનું
dry: સૂકું
durable: ટકાઉ
easy: સહેલું
eccentric: ધૂની
elaborate: વિસ્તૃત
elated: ખુશખુશાલ
elderly: વૃદ્ધ
elegant: છટાદાર
embarrassed: ભોંઠું
eminent: નામાંકિત
empty: ખાલી
energetic: સ્ફૂર્તિલું
enormous: મસમોટું
entitled: હકદાર
ephemeral: ક્ષણિક
ethical: નૈતિક
exhausted: થાકીને લોથ
exhausting: થકવનારું
expensive: મોંઘું
experienced: અનુભવી
extra: વધારાનું
fake: નકલી
familiar: પરિચિત
famous: પ્રખ્યાત
fascinating: રસપ્રદ
faulty: ખામીવાળું
favorite: મનપસંદ
ferocious: ખૂંખાર
financial: આર્થિક
fine-acceptable: ઠીક
first: પહેલું
fixed: નિશ્ચિત
flexible: લવચીક
forgetful: ભુલકણું
forlorn: ઉદાસ
formal: વિધિસર
former-first: પહેલું
formidable: જબરદસ્ત
free-of-charge: મફત
fresh: તાજું
fried: તળેલું
full: ભરેલું
furious: ધૂંઆપૂંઆ
future-adj: ભાવિ
generous: ઉદાર
gentle: હળવું
genuine: સાચું
glad: રાજી
gloomy: ઉદાસ
good: સારું
great-degree: મોટું
green: લીલું
haphazard: આડેધડ
happy: ખુશ
harmless: બિનહાનિકારક
haughty: ઘમંડી
heavy: ભારે
heavy-intense: ભારે
helpful: મદદરૂપ
heroic: પરાક્રમી
high: ઊંચું
horrible: ભયંકર
hostile: વેરભાવવાળું
hot: ગરમ
huge: વિશાળ
human: માનવીય
hungry: ભૂખ્યું
icy: ઠંડુંગાર
immense: અપાર
impeccable: અફલાતૂન
imperceptible: ન વરતાય એવું
impossible: અશક્ય
independent: સ્વતંત્ર
indignant: છંછેડાયેલું
inexcusable: અક્ષમ્ય
infallible: અચૂક
ingenious: કરામતી
inscrutable: ગૂઢ
insensitive: અવિચારી
insightful: સૂઝભર્યું
ironic: વિડંબનાભર્યું
isolated: સંપર્કવિહોણું
knowledgeable: જાણકાર
large: મોટું
last: છેલ્લું
last-previous: ગયું
lasting: કાયમી
late: મોડું
latter: બીજું
lazy: આળસુ
likely: સંભવિત
limitless: અખૂટ
local: સ્થાનિક
lonely: એકલવાયું
long: લાંબું
lost: ભૂલું પડેલું
loud: ઘોંઘાટિયું
low: નીચું
ludicrous: હાસ્યાસ્પદ
lyrical: કાવ્યમય
magnanimous: દરિયાદિલ
magnificent: શાનદાર
main: મુખ્ય
married: પરણેલું
meager: નજીવું
medieval: મધ્યકાલીન
melancholy: કરુણ
meteorological: હવામાનનું
methodical: પદ્ધતિસર
meticulous: ઝીણવટભર્યું
mild: હળવું
mistaken: ખોટું
modern: આધુનિક
modest-small: સાધારણ
monotonous: એકધારું
monthly: માસિક
naive: ભોળું
narrow: સાંકડું
near-adj: નજીકનું
necessary: જરૂરી
negligible: નજીવું
new: નવું
next: આવતું
nice: સરસ
noisy: ઘોંઘાટિયું
numb: સુન્ન
obliged: બંધાયેલું
offended: નારાજ
old: જૂનું
only-adj: એકમાત્ર
optimistic: આશાવાદી
opulent: શાહી
orange-color: નારંગી
ornate: નકશીદાર
outmoded: જૂનવાણી
painstaking: ઝીણવટભર્યું
paramount: સર્વોપરી
perceptive: ચકોર
perfect: ઉત્તમ
phenomenal: જબરદસ્ત
plain: સાદું
plausible: માનવા જેવું
pleasant: સુખદ
poisonous: ઝેરી
popular: લોકપ્રિય
possible: શક્ય
precious: કીમતી
prestigious: પ્રતિષ્ઠિત
profound: ગહન
prohibitive: ગજા બહારનું
prone: સંવેદનશીલ
proud: ગર્વિત
public: જાહેર
punctual: સમયપાલક
quiet: શાંત
rare: દુર્લભ
raw: કાચું
ready: તૈયાર
realistic: વાસ્તવિક
reasonable: વાજબી
red: લાલ
refreshing: તાજગીભર્યું
regular: નિયમિત
reliable: ભરોસાપાત્ર
relieved: નિશ્ચિંત
remarkable: નોંધપાત્ર
resounding: જોરદાર
retired: નિવૃત્ત
rickety: ખખડધજ
right-person: સાચું
rural: ગ્રામીણ
safe: સલામત
salty: ખારું
same: સરખું
sarcastic: કટાક્ષભર્યું
satisfied: સંતુષ્ટ
scared: ડરેલું
second: બીજું
sedentary: બેઠાડુ
sensible: સમજદાર
sentimental: ભાવનાત્મક
serious: ગંભીર
sharp: ધારદાર
short: ટૂંકું
sick: બીમાર
small: નાનું
smooth: એકરસ
soft: નરમ
solar: સૌર
sole: એકમાત્ર
solitary: એકાકી
spacious: મોકળું
spare: વધારાનું
special: ખાસ
spicy: તીખું
spontaneous: સ્વયંસ્ફુરિત
steep: સીધા ચઢાણવાળું
still-motionless: સ્થિર
strange: વિચિત્ર
stray: રખડતું
stressful: તણાવભર્યું
strict: કડક
stringent: કડક
structural: માળખાકીય
stuffy: ગૂંગળાવતું
suburban: ઉપનગરનું
superficial: છીછરું
superfluous: બિનજરૂરી
surprised: ચકિત
tacit: મૂક
tactful: વિવેકી
talented: પ્રતિભાશાળી
tall: ઊંચું
technical: તકનીકી
tedious: કંટાળાજનક
third: ત્રીજું
thoughtful: વિચારશીલ
timid: શરમાળ
tiny: ટચૂકડું
tired: થાકેલું
touched: ગદ્ગદ
tranquil: શાંત
treacherous: જોખમી
true: સાચું
unable: અસમર્થ
unaware: અજાણ
uncanny: અજબ
unemployed: બેરોજગાર
unequivocal: સ્પષ્ટ
unexpected: અણધાર્યું
unlikely: અસંભવિત
unnerving: બિહામણું
unusual: અસામાન્ય
upset: નારાજ
urban: શહેરી
urgent: તાકીદનું
useful: ઉપયોગી
useless: નકામું
warm: ગરમ
wary: સાવધ
wealthy: ધનવાન
well-paid: સારા પગારનું
white: સફેદ
whole: આખું
wild: જંગલી
wise: શાણું
wooden: લાકડાનું
worth: લાયક
young: યુવાન
abroad: વિદેશમાં
admittedly: કબૂલ
again: ફરી
ahead: આગળ
all-the-more: વધારે
almost: લગભગ
already: પહેલેથી
always: હંમેશાં
anyway: આમેય
at-first: શરૂઆતમાં
at-least: ઓછામાં ઓછું
at-that-time: ત્યારે
away: દૂર
back: પાછું
barely: માંડ
beforehand: અગાઉથી
bravely: હિંમતથી
by-mistake: ભૂલથી
calmly: શાંતિથી
carefully: કાળજીથી
clearly: સ્પષ્ટ
completely: સાવ
confidently: આત્મવિશ્વાસથી
constantly: સતત
correctly: બરાબર
desperately: ગમે તેમ કરીને
differently: જુદી રીતે
diligently: ખંતથી
earlier: અગાઉ
early: વહેલું
easily: સહેલાઈથી
enormously: ખૂબ
entirely: પૂરેપૂરું
eventually: આખરે
ever: ક્યારેય
everywhere: બધે
exactly: બરાબર
far: દૂર
fiercely: ઝનૂનથી
finally: આખરે
first-adv: સૌથી પહેલાં
first-time: પહેલી વાર
fluently: કડકડાટ
for-free: મફતમાં
formerly: અગાઉ
frankly: સાચું કહું તો
generally: સામાન્ય રીતે
generously: ઉદારતાથી
gently: હળવેથી
gladly: ખુશીથી
happily: મોજથી
hard-adv: મહેનતથી
hardly: માંડ
hardly-ironic: ભાગ્યે જ
heavily: ધોધમાર
here: અહીં
high-adv: ઊંચે
hysterically: બેફામ
immediately: તરત
in-detail: વિગતવાર
in-person: રૂબરૂ
incidentally: આમ તો
indefinitely: અચોક્કસ મુદત સુધી
inside-adv: અંદર
instinctively: સહજપણે
irrevocably: કાયમ માટે
just: હમણાં જ
last-night: ગઈ રાત્રે
late-adv: મોડું
later: પછી
legally: કાયદેસર
long-ago: ક્યારનું
long-time: લાંબો સમય
loudly: મોટેથી
necessarily: અનિવાર્યપણે
nervously: ગભરાતાં
never: ક્યારેય નહીં
nevertheless: છતાં
normally: સામાન્ય રીતે
notoriously: કુખ્યાત રીતે
now: હવે
of-course: અલબત્ત
often: ઘણી વાર
on-reflection: ફરી વિચારતાં
on-time: સમયસર
once: એક વાર
once-formerly: એક સમયે
one-day: એક દિવસ
online: ઑનલાઇન
outdoors: ખુલ્લામાં
outside-adv: બહાર
overnight: રાતોરાત
patiently: ધીરજથી
perhaps: કદાચ
precisely: બરાબર
probably: ઘણું કરીને
proudly: ગર્વથી
quickly: ઝડપથી
quietly: ધીમેથી
quite-possibly: સંભવતઃ
rarely: ભાગ્યે જ
rather: ખાસ્સું
really: ખરેખર
reluctantly: કમને
respectively: અનુક્રમે
right-direction: જમણે
secretly: છાનામાના
seldom: ભાગ્યે જ
significantly: નોંધપાત્ર રીતે
silently: ચૂપચાપ
simply: બસ
slightly: જરા
slowly: ધીમે
smugly: ગુમાનથી
sometimes: ક્યારેક
somewhat: કંઈક અંશે
soon: જલદી
still: હજી
substantially: ઘણે અંશે
suddenly: અચાનક
sufficiently: પૂરતું
surreptitiously: ચોરીછૂપીથી
terribly: અતિશય
there: ત્યાં
today: આજે
together: સાથે
tomorrow: કાલે
tonight: આજે રાત્રે
twice: બે વાર
unfortunately: કમનસીબે
unusually: અસામાન્ય રીતે
upstairs: ઉપરના માળે
usually: સામાન્ય રીતે
warmly: ઉમળકાથી
well: સારી રીતે
wholly: સાવ
wistfully: ઝંખનાથી
yesterday: ગઈકાલે
yet: હજી
