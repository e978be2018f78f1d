mia: Mía
ms-novak: frú Novak
nina: Nína
sara: Sara
leo: Leó
mr-silva: herra Silva
omar: Ómar
tom: Tom
cairo: Kaíró
canada: Kanada
india: Indland
paris: París
tokyo: Tókýó
a-few: nokkrir
a-little: svolítið
about: um
about-to: við það að
across: yfir
after: eftir
against: á móti
ago: fyrir
all: allur
along: eftir
also: líka
although: þótt
among: meðal
and: og
any: nokkur
anyone: nokkur
anything: nokkuð
anything-but: allt annað en
around: í kringum
as: sem
as-if: eins og
as-long-as: svo framarlega sem
as-soon-as: um leið og
at: á
because: af því að
because-of: vegna
before: áður en
behind: bak við
between: milli
both: bæði
but: en
but-rather: heldur
by: með
congratulations: til hamingju
despite: þrátt fyrir
down: niður
during: á meðan
each-other: hvor annan
eight: átta
either: annaðhvort
enough: nógu
even: jafnvel
even-if: jafnvel þótt
every: hver
everyone: allir
everything: allt
excuse-me: afsakið
far-from: fjarri því
few: fáir
five: fimm
for: fyrir
for-duration: í
forty: fjörutíu
four: fjórir
from: frá
he: hann
her: hennar
his: hans
how: hvernig
how-long: hversu lengi
how-many: hversu margir
how-much: hversu mikið
however: hins vegar
i: ég
if: ef
in: í
in-accordance-with: samkvæmt
in-case: ef ske kynni
in-front: fyrir framan
in-terms-of: hvað varðar
in-view-of: í ljósi
instead-of: í staðinn fyrir
into: inn í
it: það
its: þess
judging-by: miðað við
just-as: rétt eins og
least: minnst
less: minna
let-alone: hvað þá
like-similar: eins og
little-amount: lítið
many: margir
million: milljón
more: meira
most: mest
much: mikið
my: minn
near: nálægt
neither: hvorki
next-to: við
nine: níu
no: nei
no-matter: sama
no-sooner: ekki fyrr
nobody: enginn
none: enginn
nor: né
not: ekki
nothing: ekkert
oclock: klukkan
of: af
on: á
on-condition-that: með því skilyrði
one: einn
one-general: maður
only: aðeins
or: eða
other: annar
otherwise: annars
our: okkar
out: út
outside-of: fyrir utan
over: yfir
owing-to: vegna
own: eigin
please: vinsamlegast
plenty: nóg
provided-that: að því tilskildu
self: sjálfur
several: nokkrir
she: hún
since: síðan
six: sex
so: svo að
so-degree: svo
so-that: til að
some: svolítill
someone: einhver
something: eitthvað
sorry: fyrirgefðu
such: slíkur
ten: tíu
than: en
thank-you: takk
that: sá
that-clause: að
their: þeirra
then: þá
they: þau
thirty: þrjátíu
this: þessi
three: þrír
through: í gegnum
throughout: allan tímann
thus: þannig
to: til
too: of
toward: í átt að
twelve: tólf
twenty: tuttugu
two: tveir
under: undir
unless: nema
until: þangað til
up: upp
very: mjög
we: við
what: hvað
whatever: hvað sem
when: hvenær
when-link: þegar
where: hvar
where-from: hvaðan
where-link: þar sem
where-to: hvert
whereas: en
wherever: hvert sem
whether: hvort
which: hvaða
whichever: hvaða sem er
while: meðan
who: hver
whoever: hver sem
whose: hvers
whose-link: sem á
why: af hverju
with: með
with-all-due-respect: með fullri virðingu
with-regard-to: varðandi
within: innan
without: án
yes: já
you: þú
you-plural: þið
your: þinn
abhor: hafa andstyggð á
accept: þiggja
accrue: leggjast á
act: hegða sér
add: bæta við
adhere: fylgja
admire: dást að
admit: viðurkenna
adore: dýrka
affect: hafa áhrif á
afford: hafa efni á
agree-consent: samþykkja
alleviate: lina
allot: ætla
analyze: greina
announce: tilkynna
answer: svara
apologize: biðjast afsökunar
appear: birtast
appreciate: kunna að meta
argue: rífast
arise: vakna
arrest: handtaka
arrive: koma
ask: spyrja
ask-for: biðja um
ask-request: biðja
attack: ráðast á
attend: mæta
attract: laða að
automate: gera sjálfvirkt
avoid: forðast
babysit: passa
bake: baka
bark: gelta
be: vera
become: verða
beg: grátbiðja
begin: byrja
believe: trúa
belong: tilheyra
bequeath: ánafna
blame: ásaka
blow: blása
boil: sjóða
book-verb: panta
borrow: fá lánað
break-down: bila
break-intransitive: brotna
bring: koma með
brood: velta sér upp úr
build: byggja
burn: brenna
burn-intransitive: brenna
buy: kaupa
call: hringja
call-name: kalla
calm-verb: róa
can: geta
cancel: aflýsa
carry: bera
catch: grípa
catch-fire: kvikna í
catch-transport: ná
cause: valda
celebrate: fagna
change: breyta
change-intransitive: breytast
change-mind: skipta um skoðun
charge-battery: hlaða
cheat-swindle: svíkja
check: athuga
chew: naga
choose: velja
chop: saxa
clap: klappa
clean-verb: hreinsa
clear-disperse: létta
climb: klifra
close: loka
clutch: ríghalda í
collaborate: vinna saman
collect: safna
collide: rekast á
come: koma
commute: ferðast til vinnu
compare: bera saman
complain: kvarta
complicate: flækja
comply: fara eftir
concede: viðurkenna
concentrate: einbeita sér
conclude: álykta
condone: láta viðgangast
confess: játa
confide: trúa fyrir
confirm: staðfesta
confuse-mix-up: ruglast á
consider: íhuga
consider-regard: telja
consult: ráðfæra sig
contain: innihalda
continue: halda áfram
cook: elda
cooperate: vinna saman
cost: kosta
cough: hósta
crawl: skríða
create: skapa
creep: læðast
criticize: gagnrýna
cross: fara yfir
cry: gráta
cut: skera
damage-verb: skemma
dance: dansa
daydream: láta hugann reika
deceive: blekkja
decide: ákveða
decline: afþakka
decorate: skreyta
deliver: afhenda
demand: krefjast
demolish: rífa
depend: velta á
deprive: svipta
descend: fara niður
describe: lýsa
design-verb: hanna
destroy: eyðileggja
die: deyja
diminish: minnka
dine: snæða
disappear: hverfa
discover: uppgötva
discuss: ræða
disperse: tínast burt
do: gera
donate: gefa
draw: teikna
drink: drekka
drive: keyra
drown: drukkna
dye: lita
eat: borða
ebb: fjara út
echo-verb: bergmála
edit: ritstýra
emulate: taka sér til fyrirmyndar
end-verb: ljúka
enter: fara inn
estimate: áætla
evoke: vekja
exaggerate: ýkja
examine: kanna
excuse-verb: afsaka
exist: vera
exit: fara út
expect: búast við
expire: renna út
explain: útskýra
express: tjá
fabricate: skálda
fail: mistakast
fail-to: láta hjá líða
fall: detta
fall-asleep: sofna
fear-verb: óttast
feed: gefa að borða
feel: finna fyrir
feign: gera sér upp
fight: berjast
finance-verb: fjármagna
find: finna
finish: klára
finish-rank: lenda í sæti
fish-verb: veiða
fit: passa
fix: laga
flatter: smjaðra
flicker: flökta
flourish: dafna
fluctuate: sveiflast
fly: fljúga
follow: elta
follow-advice: fylgja
follow-logically: leiða af
forfeit: tapa
forget: gleyma
forgive: fyrirgefa
formulate: orða
frown: hleypa brúnum
fry: steikja
fulfill: uppfylla
gasp: taka andköf
gather: safnast saman
gaze: horfa
get: fá
giggle: flissa
give: gefa
gnaw: naga
go: fara
go-out: fara út
go-shopping: fara að versla
grab: grípa
grow: vaxa
grow-up: alast upp
grumble: nöldra
haggle: prútta
hand-out: útbýta
hand-verb: rétta
hang: hanga
happen: gerast
harm-verb: skaða
hate: hata
have: eiga
hear: heyra
help: hjálpa
herald: boða
hesitate: hika
hinder: torvelda
hire: ráða
hit: slá
hold: halda
hold-event: halda
honk: flauta
huddle: hnipra sig saman
hug: faðma
hunt: veiða
hurt-injure: meiða
identify: greina
ignore: hunsa
include: fela í sér
influence-verb: hafa áhrif á
inherit: erfa
insist: krefjast
inspire: veita innblástur
interrupt: grípa fram í
interview-verb: taka viðtal
invite: bjóða
iron-verb: strauja
itch: klæja
keep: halda
keep-store: geyma
kiss: kyssa
knit: prjóna
know: vita
know-person: þekkja
lack: skorta
lament: harma
land-verb: lenda
last-verb: standa
laugh: hlæja
lead-to: leiða til
learn: læra
leave: fara
leave-behind: skilja eftir
leave-in-state: gera
lend: lána
let: leyfa
lie: liggja
like: líka við
listen: hlusta
live: búa
lock: læsa
look: horfa
look-for: leita
look-seem: líta út
lose: týna
lose-game: tapa
love: elska
maintain: halda við
make: búa til
manage: takast
march-verb: þramma
may: geta
may-allowed: mega
mean: þýða
measure: mæla
mediate: miðla málum
meet: hitta
meet-satisfy: uppfylla
melt: bráðna
mention: nefna
misplace: týna
miss: missa af
miss-event: missa af
misunderstand: misskilja
move: hreyfa sig
multiply: margfaldast
must: verða
must-deduction: hljóta
need: þurfa
neglect: vanrækja
nod: kinka kolli
notice: taka eftir
obey: hlýða
offend: móðga
offer: bjóða
open: opna
order: panta
outweigh: vega þyngra
overestimate: ofmeta
oversee: hafa umsjón
own-verb: eiga
pack: pakka
paint: mála
pass: fara hjá
pass-exam: ná
pay: borga
peel: skræla
perch: tylla sér
pin-verb: næla
plan-verb: ætla
play: spila
play-music: spila
plummet: hríðfalla
plunge: stinga sér
portray: sýna
postpone: fresta
pounce: stökkva
pound-beat: hamast
practice-verb: æfa sig
praise: hrósa
prefer: vilja frekar
prepare: undirbúa
press: ýta
print: prenta
prolong: framlengja
promise: lofa
pronounce: bera fram
protect: vernda
prove: sanna
provoke: vekja
publish: gefa út
pull: draga
push: ýta
put: setja
rain-verb: rigna
raise: hækka
raise-question: vekja
reach: koma
read: lesa
realize: átta sig
reassure: hughreysta
rebuild: endurbyggja
rebuke: ávíta
receive: fá
recognize: þekkja
recommend: mæla með
reduce: minnka
refund-verb: endurgreiða
refuse: neita
register: skrá sig
regret: harma
reject: hafna
relax: slaka á
rely: reiða sig á
remain: vera áfram
remember: muna
reminisce: rifja upp
remove: fjarlægja
renew: endurnýja
renovate: gera upp
rent-verb: leigja
repair: gera við
repay: endurgreiða
reply: svara
report-verb: greina frá
require: krefjast
rescue: bjarga
resent: taka illa
resign: segja upp
respect-verb: virða
respond: svara
return: koma aftur
revise: endurskoða
ring-verb: hringja
rise: aukast
rub: nudda
ruin: eyðileggja
rumble: drynja
run: hlaupa
run-away: hlaupa burt
rush-in: ryðjast inn
rustle: skrjáfa
sacrifice-verb: fórna
sail: sigla
save: bjarga
save-economize: spara
save-money: safna
say: segja
scrutinize: grandskoða
search: leita
search-through: leita í
see: sjá
seem: virðast
sell: selja
send: senda
serve: bera fram
set-clock: stilla
share: deila
shave: raka sig
shimmer: glitra
should: eiga að
shout: hrópa
show: sýna
shrink: minnka
sigh: andvarpa
sign: skrifa undir
sing: syngja
singe: svíða
sink-verb: sökkva
sit: sitja
sit-down: setjast
skew: skekkja
sleep: sofa
smell: anga
smile: brosa
snore: hrjóta
solve: leysa
sound-verb: hljóma
speak: tala
speculate: velta vöngum
spend: eyða
spend-time: eyða
sprout: spíra
squander: sólunda
stand: standa
stand-up: standa upp
stare: stara
start: byrja
stay: vera kyrr
steal: stela
step-verb: stíga
stipulate: kveða á um
stir: hræra
stop: stoppa
stop-doing: hætta
study: læra
submit: skila
subsidize: styrkja
substantiate: renna stoðum undir
succeed: heppnast
succumb: falla fyrir
suffer: þjást
suffice: nægja
suggest: leggja til
support: styðja
survive: lifa af
suspect: gruna
swap: skipta
sweep: sópa
swim: synda
take: taka
take-medicine: taka
take-out: taka fram
take-part: taka þátt
take-somewhere: fara með
take-time: taka
take-transport: taka
talk: tala
taste-verb: smakka
teach: kenna
teem: iða
tell: segja
tell-instruct: segja
tend: hafa tilhneigingu
test-verb: prófa
thank: þakka
think: halda
throw: kasta
tidy-verb: taka til
tie: binda
touch: snerta
translate: þýða
travel: ferðast
treat-medically: meðhöndla
trust: treysta
try: reyna
try-on: máta
turn: beygja
turn-back: snúa við
turn-off: slökkva
turn-out: koma í ljós
underestimate: vanmeta
understand: skilja
unpack: taka upp úr
unplug: taka úr sambandi
unravel: leysa
update: uppfæra
use: nota
value-verb: meta
vanish: hverfa
vindicate: veita uppreisn æru
visit: heimsækja
wait: bíða
wake-up: vakna
walk: ganga
want: vilja
warn: vara við
wash: þvo
waste: sóa
watch: horfa á
weaken: veikja
wear: vera með
whisper: hvísla
win: vinna
wish: óska
withdraw: hætta við
wonder: velta fyrir sér
work: vinna
work-function: virka
worry: hafa áhyggjur
worry-someone: valda áhyggjum
write: skrifa
yawn: geispa
ability: geta
accident: slys
accountant: bókari
accuracy: nákvæmni
address: heimilisfang
admirer: aðdáandi
advantage: kostur
advertising: auglýsingar
advice: ráð
afternoon: síðdegi
agility: fimi
agreement: samningur
airline: flugfélag
airport: flugvöllur
alarm-clock: vekjaraklukka
amateur: áhugamaður
amazement: undrun
amount: magn
animal: dýr
ankle: ökkli
annex: viðbygging
anniversary: afmæli
anonymity: nafnleynd
answer-noun: svar
anthology: safnrit
anthropology: mannfræði
apartment: íbúð
apology: afsökunarbeiðni
applause: lófatak
apple: epli
appliance: raftæki
applicant: umsækjandi
application: umsókn
appointment: tími
apprentice: lærlingur
apprenticeship: iðnnám
april: apríl
aptitude: hæfileikar
architect: arkitekt
architecture: byggingarlist
area: svæði
argument-quarrel: rifrildi
armchair: hægindastóll
army: her
article: grein
artifact: forngripur
artist: listamaður
assistant: aðstoðarmaður
attention: athygli
audience: áheyrendur
authenticity: ósvikinn uppruni
author: höfundur
back-body: bak
backpack: bakpoki
backup: öryggisafrit
bag: taska
baker: bakari
bakery: bakarí
balcony: svalir
bank: banki
banker: bankamaður
basement: kjallari
basket: karfa
bathroom: baðherbergi
beach: strönd
beard: skegg
bed: rúm
bedroom: svefnherbergi
bee: býfluga
beginner: byrjandi
beginning: upphaf
behavior: hegðun
bell: klukka
belongings: eigur
bench: bekkur
beneficiary: erfingi
bestseller: metsölubók
bicycle: hjól
bill: reikningur
biodiversity: líffræðileg fjölbreytni
biology: líffræði
birthday: afmæli
blanket: teppi
blister: blaðra
boat: bátur
body: líkami
bone: bein
book: bók
booking: bókun
border: landamæri
boss: yfirmaður
bottle: flaska
bottom: botn
bouquet: vöndur
bowl: skál
box: kassi
bracelet: armband
branch: grein
bread: brauð
breakfast: morgunmatur
brevity: stutt mál
bribe: mútur
bridge: brú
brochure: bæklingur
budget: fjárhagsáætlun
building: bygging
burglar: innbrotsþjófur
bus: strætó
butter: smjör
button: takki
buyer: kaupandi
cabbage: kál
cable: snúra
cafe: kaffihús
cake: kaka
calamity: hörmung
calculation: útreikningur
campaign: herferð
candidate: umsækjandi
candle: kerti
canoe: kanó
car: bíll
carpenter: smiður
carrot: gulrót
case: tilvik
castle: kastali
cat: köttur
cave: hellir
ceiling: loft
celebrity: stjarna
cellar: kjallari
cello: selló
century: öld
chair: stóll
change-noun: breyting
chapter: kafli
character-story: persóna
cheese: ostur
cherry: kirsuber
chess: skák
child: barn
chimney: skorsteinn
chocolate: súkkulaði
circle: hringur
claim-noun: fullyrðing
classroom: kennslustofa
client: viðskiptavinur
climate: loftslag
clinic: læknastofa
clock: klukka
closet: fataskápur
closing-time: lokun
coal: kol
coast: strönd
coat: frakki
coffee: kaffi
cold-noun: kuldi
collaboration: samstarf
collapse-noun: hrun
colleague: vinnufélagi
collection: safn
color: litur
commodity: söluvara
communication: samskipti
community: samfélag
companionship: félagsskapur
company: fyrirtæki
compensation: bætur
competition: keppni
complaint: kvörtun
concern: hugðarefni
concert: tónleikar
conductor: hljómsveitarstjóri
conference: ráðstefna
conference-room: fundarherbergi
confidence: sjálfstraust
conjecture: getgáta
consternation: skelfing
constraint: takmörkun
consultation: samráð
contest: keppni
contract: samningur
contractor: verktaki
cook-noun: kokkur
cookie: smákaka
cooking: matreiðsla
copy: eintak
copy-imitation: eftirlíking
corner: horn
corporation: stórfyrirtæki
correlation: fylgni
cost-noun: kostnaður
cottage: bústaður
counsel: ráð
country: land
countryside: sveit
course-direction: stefna
criterion: skilyrði
critic: gagnrýnandi
criticism: gagnrýni
crowd: mannfjöldi
crumb: mylsna
cup: bolli
curator: safnvörður
current-water: straumur
curtain: gardína
customer: viðskiptavinur
cyclist: hjólreiðamaður
damage: skemmdir
data: gögn
date: dagsetning
daughter: dóttir
dawn: dögun
day: dagur
daytime: dagur
debt: skuld
decade: áratugur
deceit: svik
decision: ákvörðun
degree: stig
delay: töf
delivery: heimsending
demolition: niðurrif
dentist: tannlæknir
deposit: innborgun
derision: háð
desert: eyðimörk
design: hönnun
desire: löngun
desk: skrifborð
dessert: eftirréttur
diagram: skýringarmynd
difference: munur
dinner: kvöldmatur
diploma: prófskírteini
director: forstjóri
discount: afsláttur
discovery: uppgötvun
dishes: leirtau
dismay: hrelling
dispute: ágreiningur
doctor: læknir
document: skjal
dog: hundur
doll: dúkka
door: dyr
doubt-noun: vafi
draft: uppkast
drawback: galli
drawing: teikning
dress: kjóll
driver: bílstjóri
drought: þurrkur
drudgery: strit
duty: skylda
eagle: örn
ear: eyra
economy: efnahagsmál
editor: ritstjóri
egg: egg
electricity: rafmagn
elephant: fíll
elevator: lyfta
embassy: sendiráð
employee: starfsmaður
employer: vinnuveitandi
end: endi
ending: endir
energy: orka
engine: vél
engineer: verkfræðingur
english: enska
entrance: inngangur
envelope: umslag
environment: umhverfi
equipment: búnaður
evening: kvöld
evidence: sannanir
exam: próf
exhibition: sýning
experience: reynsla
experiment: tilraun
expert: sérfræðingur
explanation: útskýring
explosion: sprenging
extent: mark
extinction: útrýming
eye: auga
fabric: efni
face: andlit
fact: staðreynd
factory: verksmiðja
fame: frægð
family: fjölskylda
farm: bóndabær
father: pabbi
fatigue: þreyta
fear: ótti
fence: girðing
ferry: ferja
festival: hátíð
fever: hiti
field: akur
figure-number: tala
figure-person: vera
final-match: úrslitaleikur
finger: fingur
fire-blaze: eldsvoði
firefighter: slökkviliðsmaður
fireplace: arinn
fish: fiskur
flattery: smjaður
flavor: bragð
flaw: galli
flight: flug
flood: flóð
flower: blóm
flute: flauta
fog: þoka
food: matur
food-additive: aukefni
foot: fótur
forecast: veðurspá
fossil: steingervingur
fountain: gosbrunnur
friday: föstudagur
fridge: ísskápur
friend: vinur
friendship: vinátta
fruit: ávöxtur
frustration: gremja
frying-pan: steikarpanna
furniture: húsgögn
future: framtíð
gale: stormur
gallery: gallerí
garage: bílskúr
garden: garður
gardener: garðyrkjumaður
garlic: hvítlaukur
gate: hlið
gem: gimsteinn
genius: snillingur
gift: gjöf
glasses: gleraugu
glove: hanski
goalkeeper: markvörður
goods: vörur
goose: gæs
gourmet: sælkeri
graduation: útskrift
grass: gras
grievance: óánægja
guest: gestur
guidebook: ferðahandbók
guitar: gítar
gym: líkamsræktarstöð
habit: vani
hand: hönd
happiness: hamingja
harbor: höfn
hat: húfa
head: höfuð
headline: fyrirsögn
heart: hjarta
heating: kynding
hedge: limgerði
helicopter: þyrla
helmet: hjálmur
help-noun: hjálp
hero: söguhetja
hero-brave: hetja
heroine: kvenhetja
highway: hraðbraut
hill: hæð
holiday: frídagur
home: heimili
honey: hunang
hospital: sjúkrahús
hostel: farfuglaheimili
hotel: hótel
hour: klukkutími
house: hús
hunger: hungur
husband: eiginmaður
hypothesis: tilgáta
ice: klaki
ice-cream: ís
idea: hugmynd
idiosyncrasy: sérviska
illness: veikindi
income: tekjur
infection: sýking
ingredient: hráefni
inheritance: arfur
injustice: óréttlæti
insect: skordýr
inside: innra byrði
inspection: skoðun
instrument: hljóðfæri
insurance: trygging
intention: ætlun
interest-money: vextir
intermediary: milliliður
intuition: innsæi
investigation: rannsókn
investor: fjárfestir
invoice: reikningur
iron: járn
island: eyja
itinerary: ferðaáætlun
jacket: jakki
jam: sulta
jargon: fagmál
jazz: djass
job: starf
job-interview: viðtal
journalism: blaðamennska
journalist: blaðamaður
journey: ferð
joy: gleði
judge-contest: dómari
judgment: dómgreind
juice: safi
key: lykill
kind: tegund
kitchen: eldhús
kitten: kettlingur
knack: hæfileiki
knife: hnífur
laboratory: rannsóknarstofa
lack-noun: skortur
ladder: stigi
lake: vatn
landlady: leigusali
landlord: leigusali
language: tungumál
lap: kjalta
laptop: fartölva
lawyer: lögfræðingur
leak-noun: leki
lease: leigusamningur
lecture: fyrirlestur
lesson: kennslustund
letter: bréf
lettuce: salat
library: bókasafn
life: líf
light: birta
light-lamp: ljós
lighting: lýsing
likelihood: líkur
list: listi
loan: lán
logo: merki
loss: tap
luck: heppni
luggage: farangur
malfunction: bilun
malice: illgirni
man: maður
manager: verslunarstjóri
manufacturer: framleiðandi
manuscript: handrit
map: kort
marathon: maraþon
mark: far
market: markaður
marriage: hjónaband
masterpiece: meistaraverk
material: efni
matter: mál
meadow: engi
meal: máltíð
meaning: merking
meat: kjöt
mechanic: bifvélavirki
mechanism: gangverk
medal: verðlaunapeningur
medication: lyf
medicine: lyf
meeting: fundur
melody: laglína
memory: minni
memory-recollection: minning
menu: matseðill
merger: samruni
merit: kostir
message: skilaboð
method: aðferð
methodology: aðferðafræði
microscope: smásjá
middle: miðja
midnight: miðnætti
milk: mjólk
mill: mylla
millionaire: milljónamæringur
mind: hugur
minute: mínúta
mirror: spegill
mistake: mistök
misunderstanding: misskilningur
mixture: blanda
model-original: fyrirmynd
moment: augnablik
monday: mánudagur
money: peningar
month: mánuður
moonlight: tunglskin
morning: morgunn
mother: mamma
motorcycle: mótorhjól
mountain: fjall
mountaineer: fjallgöngumaður
mouse: mús
mouth: munnur
movie: bíómynd
museum: safn
mushroom: sveppur
music: tónlist
musical-instrument: hljóðfæri
mystery: ráðgáta
name: nafn
nap: blundur
necessity: nauðsyn
necklace: hálsmen
neighbor: nágranni
neighborhood: hverfi
news: fréttir
newspaper: dagblað
night: nótt
noise: hljóð
noon: hádegi
north: norður
nose: nef
nostalgia: söknuður
note: miði
novel: skáldsaga
number: númer
nurse: hjúkrunarfræðingur
object: hlutur
obligation: skylda
ocean: haf
offer-noun: tilboð
office: skrifstofa
old-age: elli
older-brother: eldri bróðir
olive: ólífa
onion: laukur
opinion: álit
optimist: bjartsýnismaður
option: kostur
orchard: aldingarður
orchestra: hljómsveit
origin: uppruni
outcome: útkoma
outset: upphaf
outside: ytra byrði
owl: ugla
package: pakki
page: blaðsíða
pain: verkur
painting: málverk
pan: panna
pancake: pönnukaka
panorama: útsýni
parasite: sníkjudýr
parent: foreldri
park: almenningsgarður
parrot: páfagaukur
part: hluti
participant: þátttakandi
party: veisla
party-contract: aðili
passenger: farþegi
passport: vegabréf
past-noun: fortíð
pasta: pasta
path: stígur
patience: þolinmæði
patient: sjúklingur
payment: greiðsla
peach: ferskja
peanut: jarðhneta
pear: pera
peasant: bóndi
pedestrian: vegfarandi
pencil: blýantur
peninsula: skagi
pension: eftirlaun
people: fólk
person: manneskja
pessimist: svartsýnismaður
pharmacy: apótek
philanthropist: mannvinur
phone: sími
photo: mynd
piano: píanó
picnic: lautarferð
pie: baka
piece: biti
pigeon: dúfa
pill: tafla
pine-tree: fura
pineapple: ananas
pizza: pítsa
place: staður
plan: áætlun
plane: flugvél
planet: reikistjarna
plant: planta
plastic: plast
plate: diskur
platform: brautarpallur
plumber: pípari
plumbing: lagnir
population: íbúafjöldi
porch: verönd
portrait: mannlýsing
possibility: möguleiki
postcard: póstkort
posterity: komandi kynslóðir
pot: pottur
potato: kartafla
precision: nákvæmni
preconception: fordómar
predecessor: forveri
presentation: kynning
price: verð
printer: prentari
prize: verðlaun
problem: vandamál
procedure: ferli
profession: starf
professional-noun: fagmaður
professor: prófessor
profit: hagnaður
profitability: arðsemi
progress: framfarir
project: verkefni
proof: sönnun
proposal: tillaga
proposition: boð
publisher: útgefandi
pumpkin: grasker
puppy: hvolpur
purpose: tilgangur
qualm: efasemd
queen: drottning
question: spurning
radiator: ofn
rain: rigning
rainbow: regnbogi
raincoat: regnkápa
reader: lesandi
reason: ástæða
reassurance: hughreysting
receipt: kvittun
recipe: uppskrift
recluse: einfari
reconciliation: sátt
refrigerator: ísskápur
refund: endurgreiðsla
region: svæði
remark: athugasemd
remorse: iðrun
removal: brottnám
rent-noun: leiga
repair-noun: viðgerð
report: skýrsla
reproach: ásökun
requirement: krafa
research: rannsókn
researcher: vísindamaður
resemblance: líkindi
reservation: pöntun
resident: íbúi
resilience: seigla
resource: auðlind
restaurant: veitingastaður
restoration: endurgerð
restroom: klósett
result: niðurstaða
rice: hrísgrjón
rift: vinslit
right-entitlement: réttur
ring: hringur
risk: áhætta
river: á
road: vegur
rock: steinn
room: herbergi
roommate: herbergisfélagi
route: leið
routine: rútína
rug: motta
rule: regla
rumor: orðrómur
runner: hlaupari
sacrifice: fórn
safety: öryggi
sailor: sjómaður
salad: salat
salary: laun
sale: sala
salt: salt
sample: sýnishorn
sandal: sandali
sandwich: samloka
sarcasm: kaldhæðni
saturday: laugardagur
sauce: sósa
savings: sparifé
scarf: trefill
schedule: dagskrá
scholarship: námsstyrkur
school: skóli
science: vísindi
scientist: vísindamaður
scooter: vespa
screenplay: handrit
seat: sæti
second-time: sekúnda
seed: fræ
seedling: smáplanta
seller: seljandi
seminar: málstofa
sequel: framhald
service-transport: ferðir
setback: bakslag
shame: skömm
share-stock: hlutabréf
shelf: hilla
shift: vakt
ship: skip
shirt: skyrta
shoe: skór
shoelace: skóreim
shower: sturta
side: hlið
side-effect: aukaverkun
silence: þögn
silhouette: útlínur
simplicity: einfaldleiki
situation: staða
sketch: skissa
sketchbook: skissubók
sleep-noun: svefn
slice: sneið
smell-noun: lykt
smile-noun: bros
snail: snigill
snowstorm: bylur
soap: sápa
soccer: fótbolti
sofa: sófi
soil: mold
solitude: einvera
solution: lausn
son: sonur
song: lag
sorrow: sorg
soul: sál
soup: súpa
south: suður
souvenir: minjagripur
species: tegund
specimen: sýni
speech: ræða
spelling: stafsetning
spice: krydd
spider: könguló
spontaneity: hið óvænta
spoon: skeið
spoonful: skeið
spring: vor
stain: blettur
staircase: stigi
stairs: stigi
stamina: úthald
star: stjarna
state: ástand
station: lestarstöð
steel: stál
stew: pottréttur
stomachache: magaverkur
store: búð
storm: óveður
story: saga
stove: eldavél
stranger: ókunnugur
street: gata
strength: styrkur
stress: streita
strong-point: styrkleiki
student: háskólanemi
studio: vinnustofa
study-noun: rannsókn
subordinate: undirmaður
subsidy: styrkur
subtitle: texti
suburb: úthverfi
success: árangur
sugar: sykur
suit: jakkaföt
suitcase: ferðataska
summer: sumar
summit: tindur
sunday: sunnudagur
sunrise: sólarupprás
sunset: sólsetur
supplier: birgir
suspension: stöðvun
sweater: peysa
synopsis: útdráttur
table: borð
tactic: aðferð
talent: hæfileiki
task: verkefni
taxi: leigubíll
tea: te
teacher: kennari
tear: tár
technical-drawing: teikning
telescope: sjónauki
temptation: freisting
tenacity: þrautseigja
tenant: leigjandi
tennis: tennis
terms: skilmálar
terrace: verönd
terrain: landslag
theater: leikhús
theory: kenning
thermometer: hitamælir
thesis: lokaritgerð
thief: þjófur
thing: hlutur
thirst: þorsti
ticket: miði
tide: sjávarföll
time: tími
time-occasion: sinn
times-period: tímar
timidity: feimni
tomato: tómatur
tone: tónn
top: toppur
tourist: ferðamaður
towel: handklæði
town: bær
traffic: umferð
traffic-light: umferðarljós
train: lest
tram: sporvagn
traveler: ferðalangur
tree: tré
trifle: smáræði
trip: ferð
truck: vörubíll
trust-noun: traust
truth: sannleikur
tuesday: þriðjudagur
tulip: túlípani
tunnel: göng
umbrella: regnhlíf
university: háskóli
use-benefit: gagn
vaccine: bóluefni
valley: dalur
value: gildi
van: sendibíll
vase: vasi
vegetable: grænmeti
vegetation: gróður
ventilation: loftræsting
verge: barmur
vicinity: nágrenni
village: þorp
villager: þorpsbúi
vinegar: edik
violet: fjóla
violin: fiðla
virtuoso: snillingur
visa: vegabréfsáritun
visit-noun: heimsókn
visitor: gestur
voice: rödd
volcano: eldfjall
volunteer: sjálfboðaliði
wage: laun
wait-noun: bið
waiter: þjónn
walk-noun: göngutúr
wallet: veski
warning: viðvörun
washing-machine: þvottavél
watch-noun: úr
water: vatn
waterfall: foss
waterfront: sjávarsíða
wave: alda
way: háttur
way-route: leið
website: vefsíða
wedding: brúðkaup
wedding-dress: brúðarkjóll
weed: illgresi
week: vika
whale: hvalur
wheat: hveiti
wife: kona
wildflower: villiblóm
wind: vindur
window: gluggi
winner: sigurvegari
winter: vetur
woman: kona
wood: timbur
word: orð
work-noun: vinna
worker: verkamaður
workshop: verkstæði
world: heimur
wound: sár
wrist: úlnliður
writer: rithöfundur
yacht: snekkja
year: ár
yoga: jóga
younger-sister: yngri systir
youth: æska
zoology: dýrafræði
able: fær
absurd: fáránlegur
accustomed: vanur
additional: frekari
affordable: ódýr
afraid: hræddur
aghast: skelfingu lostinn
allergic: með ofnæmi
alone: einn
ancient: forn
annual: árlegur
antique: forn
apprehensive: kvíðinn
arduous: erfiður
asleep: sofandi
astonished: furðu lostinn
austere: kuldalegur
averse: mótfallinn
bad: slæmur
beautiful: fallegur
big: stór
black: svartur
blue: blár
brave: hugrakkur
bright: bjartur
brown: brúnn
bureaucratic: skriffinnskulegur
busy: upptekinn
callous: harðbrjósta
candid: hreinskilinn
certain: viss
cheap: ódýr
chilly: svalur
clean: hreinn
clear: ljós
close-adj: náinn
closed: lokaður
coastal: við sjóinn
cognitive: vitsmunalegur
cold: kaldur
comfortable: þægilegur
conciliatory: sáttfús
conscientious: samviskusamur
contemporary: nútímalegur
contractual: samningsbundinn
convenient: hentugur
convinced: sannfærður
correct: réttur
counterproductive: til ógagns
cozy: notalegur
credible: trúverðugur
crowded: troðfullur
curious: forvitinn
cynical: tortrygginn
daily: daglegur
dangerous: hættulegur
daunting: yfirþyrmandi
dear: kær
delicious: ljúffengur
delighted: hæstánægður
demanding: kröfuharður
dense: þéttur
derelict: niðurníddur
detailed: ítarlegur
detrimental: skaðlegur
different: ólíkur
difficult: erfiður
disparaging: niðrandi
distant: fjarlægur
dry: þurr
durable: endingargóður
easy: auðveldur
eccentric: sérvitur
elaborate: íburðarmikill
elated: himinlifandi
elderly: aldraður
elegant: glæsilegur
embarrassed: vandræðalegur
eminent: virtur
empty: tómur
energetic: fjörugur
enormous: risastór
entitled: með rétt
ephemeral: hverfull
ethical: siðlegur
exhausted: uppgefinn
exhausting: lýjandi
expensive: dýr
experienced: reyndur
extra: auka
fake: óekta
familiar: kunnuglegur
famous: frægur
fascinating: heillandi
faulty: gallaður
favorite: uppáhalds
ferocious: grimmur
financial: fjárhagslegur
fine-acceptable: í lagi
first: fyrstur
fixed: fastur
flexible: sveigjanlegur
forgetful: gleyminn
forlorn: umkomulaus
formal: formlegur
former-first: fyrrnefndur
formidable: tilkomumikill
free-of-charge: ókeypis
fresh: ferskur
fried: steiktur
full: fullur
furious: bálreiður
future-adj: komandi
generous: rausnarlegur
gentle: mildur
genuine: sannur
glad: feginn
gloomy: niðurdreginn
good: góður
great-degree: mikill
green: grænn
haphazard: handahófskenndur
happy: glaður
harmless: skaðlaus
haughty: drambsamur
heavy: þungur
heavy-intense: mikill
helpful: gagnlegur
heroic: hugprúður
high: hár
horrible: hræðilegur
hostile: fjandsamlegur
hot: heitur
huge: gríðarlegur
human: mannlegur
hungry: svangur
icy: ískaldur
immense: gífurlegur
impeccable: óaðfinnanlegur
imperceptible: ómerkjanlegur
impossible: ómögulegur
independent: óháður
indignant: hneykslaður
inexcusable: óafsakanlegur
infallible: óbrigðull
ingenious: hugvitssamlegur
inscrutable: óræður
insensitive: ónærgætinn
insightful: skarplegur
ironic: kaldhæðnislegur
isolated: einangraður
knowledgeable: fróður
large: stór
last: síðastur
last-previous: síðastur
lasting: varanlegur
late: seinn
latter: síðarnefndur
lazy: latur
likely: líklegur
limitless: óþrjótandi
local: staðbundinn
lonely: einmana
long: langur
lost: villtur
loud: hávær
low: lágur
ludicrous: hlægilegur
lyrical: ljóðrænn
magnanimous: göfuglyndur
magnificent: stórkostlegur
main: helstur
married: giftur
meager: rýr
medieval: frá miðöldum
melancholy: tregafullur
meteorological: veðurfræðilegur
methodical: skipulegur
meticulous: nákvæmur
mild: vægur
mistaken: á villigötum
modern: nútímalegur
modest-small: lágur
monotonous: einhæfur
monthly: mánaðarlegur
naive: barnalegur
narrow: þröngur
near-adj: nálægur
necessary: nauðsynlegur
negligible: óverulegur
new: nýr
next: næstur
nice: fínn
noisy: hávaðasamur
numb: dofinn
obliged: skyldur
offended: móðgaður
old: gamall
only-adj: eini
optimistic: bjartsýnn
opulent: ríkulegur
orange-color: appelsínugulur
ornate: skrautlegur
outmoded: úreltur
painstaking: nostursamur
paramount: mikilvægastur
perceptive: glöggur
perfect: fullkominn
phenomenal: stórkostlegur
plain: einfaldur
plausible: sennilegur
pleasant: ánægjulegur
poisonous: eitraður
popular: vinsæll
possible: mögulegur
precious: dýrmætur
prestigious: virtur
profound: djúpur
prohibitive: óviðráðanlegur
prone: útsettur
proud: stoltur
public: opinber
punctual: stundvís
quiet: rólegur
rare: sjaldgæfur
raw: hrár
ready: tilbúinn
realistic: raunhæfur
reasonable: sanngjarn
red: rauður
refreshing: hressandi
regular: reglulegur
reliable: áreiðanlegur
relieved: feginn
remarkable: merkilegur
resounding: dynjandi
retired: á eftirlaunum
rickety: hrörlegur
right-person: með rétt fyrir sér
rural: í dreifbýli
safe: öruggur
salty: saltur
same: sami
sarcastic: kaldhæðinn
satisfied: ánægður
scared: hræddur
second: annar
sedentary: í kyrrsetu
sensible: skynsamur
sentimental: tilfinningalegur
serious: alvarlegur
sharp: beittur
short: stuttur
sick: veikur
small: lítill
smooth: kekkjalaus
soft: mjúkur
solar: frá sólinni
sole: eini
solitary: stakur
spacious: rúmgóður
spare: til vara
special: sérstakur
spicy: sterkur
spontaneous: óundirbúinn
steep: brattur
still-motionless: kyrr
strange: skrýtinn
stray: heimilislaus
stressful: stressandi
strict: strangur
stringent: strangur
structural: á burðarvirki
stuffy: loftlaus
suburban: í úthverfi
superficial: yfirborðskenndur
superfluous: óþarfur
surprised: hissa
tacit: þegjandi
tactful: nærgætinn
talented: hæfileikaríkur
tall: hávaxinn
technical: tæknilegur
tedious: leiðinlegur
third: þriðji
thoughtful: hugulsamur
timid: feiminn
tiny: pínulítill
tired: þreyttur
touched: snortinn
tranquil: friðsæll
treacherous: varasamur
true: sannur
unable: ófær
unaware: ómeðvitaður
uncanny: ótrúlegur
unemployed: atvinnulaus
unequivocal: ótvíræður
unexpected: óvæntur
unlikely: ólíklegur
unnerving: óhugnanlegur
unusual: óvenjulegur
upset: sár
urban: í þéttbýli
urgent: áríðandi
useful: gagnlegur
useless: gagnslaus
warm: hlýr
wary: á varðbergi
wealthy: auðugur
well-paid: vel launaður
white: hvítur
whole: allur
wild: villtur
wise: viturlegur
wooden: úr tré
worth: virði
young: ungur
abroad: erlendis
admittedly: vissulega
again: aftur
ahead: fram
all-the-more: þeim mun
almost: næstum
already: þegar
always: alltaf
anyway: hvort sem er
at-first: í fyrstu
at-least: að minnsta kosti
at-that-time: þá
away: burt
back: til baka
barely: varla
beforehand: fyrirfram
bravely: hetjulega
by-mistake: fyrir mistök
calmly: rólega
carefully: varlega
clearly: skýrt
completely: algjörlega
confidently: af öryggi
constantly: stöðugt
correctly: rétt
desperately: ákaft
differently: öðruvísi
diligently: samviskusamlega
earlier: áður
early: snemma
easily: auðveldlega
enormously: gríðarlega
entirely: alveg
eventually: að lokum
ever: einhvern tíma
everywhere: alls staðar
exactly: nákvæmlega
far: langt
fiercely: af hörku
finally: loksins
first-adv: fyrst
first-time: í fyrsta sinn
fluently: reiprennandi
for-free: ókeypis
formerly: áður
frankly: í hreinskilni sagt
generally: yfirleitt
generously: af örlæti
gently: varlega
gladly: gjarnan
happily: vært
hard-adv: af kappi
hardly: varla
hardly-ironic: varla
heavily: mikið
here: hér
high-adv: hátt
hysterically: tryllingslega
immediately: strax
in-detail: í smáatriðum
in-person: á staðnum
incidentally: vel að merkja
indefinitely: um óákveðinn tíma
inside-adv: inni
instinctively: ósjálfrátt
irrevocably: endanlega
just: rétt í þessu
last-night: í gærkvöldi
late-adv: seint
later: seinna
legally: löglega
long-ago: fyrir löngu
long-time: lengi
loudly: hátt
necessarily: endilega
nervously: órólega
never: aldrei
nevertheless: samt
normally: venjulega
notoriously: eins og alræmt er
now: núna
of-course: auðvitað
often: oft
on-reflection: við nánari umhugsun
on-time: á réttum tíma
once: einu sinni
once-formerly: eitt sinn
one-day: dag einn
online: á netinu
outdoors: utandyra
outside-adv: úti
overnight: á einni nóttu
patiently: af þolinmæði
perhaps: kannski
precisely: nákvæmlega
probably: líklega
proudly: með stolti
quickly: fljótt
quietly: hljóðlega
quite-possibly: vel hugsanlega
rarely: sjaldan
rather: frekar
really: virkilega
reluctantly: með semingi
respectively: í þeirri röð
right-direction: til hægri
secretly: í laumi
seldom: sjaldan
significantly: verulega
silently: þegjandi
simply: einfaldlega
slightly: aðeins
slowly: hægt
smugly: drýgindalega
sometimes: stundum
somewhat: nokkuð
soon: fljótlega
still: enn
substantially: verulega
suddenly: allt í einu
sufficiently: nægilega
surreptitiously: í laumi
terribly: hræðilega
there: þar
today: í dag
together: saman
tomorrow: á morgun
tonight: í kvöld
twice: tvisvar
unfortunately: því miður
unusually: óvenju
upstairs: uppi
usually: venjulega
warmly: innilega
well: vel
wholly: með öllu
wistfully: löngunaraugum
yesterday: í gær
yet: enn
