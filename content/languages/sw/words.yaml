mia: Mia
ms-novak: Bi. Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Bwana Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Kanada
india: India
paris: Paris
tokyo: Tokyo
a-few: -chache
a-little: kidogo
about: kuhusu
about-to: kukaribia
across: upande hadi upande
after: baada ya
against: dhidi ya
ago: iliyopita
all: -ote
along: kando ya
also: pia
although: ingawa
among: miongoni mwa
and: na
any: -o -ote
anyone: mtu yeyote
anything: chochote
anything-but: hata kidogo
around: kuzunguka
as: kama
as-if: kana kwamba
as-long-as: mradi
as-soon-as: mara tu
at: kwenye
because: kwa sababu
because-of: kwa sababu ya
before: kabla ya
behind: nyuma ya
between: kati ya
both: -ote -wili
but: lakini
but-rather: bali
by: na, kwa
congratulations: hongera
despite: licha ya
down: chini
during: wakati wa
each-other: wao kwa wao
eight: -nane
either: ama
enough: -a kutosha
even: hata
even-if: hata kama
every: kila
everyone: kila mtu
everything: kila kitu
excuse-me: samahani
far-from: kinyume kabisa na
few: -chache
five: -tano
for: kwa ajili ya
for-duration: kwa
forty: arobaini
four: -nne
from: kutoka
he: yeye
her: -ake
his: -ake
how: vipi
how-long: muda gani
how-many: -ngapi
how-much: kiasi gani
however: hata hivyo
i: mimi
if: kama
in: katika
in-accordance-with: kwa mujibu wa
in-case: endapo
in-front: mbele
in-terms-of: kwa upande wa
in-view-of: kwa kuzingatia
instead-of: badala ya
into: ndani ya
it: hicho
its: -ake
judging-by: kwa kuangalia
just-as: kama vile
least: kidogo kuliko vyote
less: kidogo zaidi
let-alone: sembuse
like-similar: kama
little-amount: kidogo
many: -ingi
million: milioni
more: zaidi
most: kuliko -ote
much: -ingi
my: -angu
near: karibu na
neither: wala
next-to: kando ya
nine: tisa
no: hapana
no-matter: haijalishi
no-sooner: mara tu
nobody: hakuna mtu
none: hakuna
nor: wala
not: si
nothing: hakuna kitu
oclock: saa
of: -a
on: juu ya
on-condition-that: kwa sharti
one: -moja
one-general: mtu
only: tu
or: au
other: -ingine
otherwise: la sivyo
our: -etu
out: nje
outside-of: nje ya
over: juu ya
owing-to: kutokana na
own: mwenyewe
please: tafadhali
plenty: tele
provided-that: ilimradi
self: mwenyewe
several: kadhaa
she: yeye
since: tangu
six: sita
so: kwa hiyo
so-degree: sana
so-that: ili
some: baadhi
someone: mtu fulani
something: kitu fulani
sorry: samahani
such: kama hivyo
ten: kumi
than: kuliko
thank-you: asante
that: -le
that-clause: kwamba
their: -ao
then: kisha
they: wao
thirty: thelathini
this: hii
three: -tatu
through: kupitia
throughout: muda wote wa
thus: ndivyo
to: kwa
too: mno
toward: kuelekea
twelve: kumi na mbili
twenty: ishirini
two: -wili
under: chini ya
unless: isipokuwa
until: mpaka
up: juu
very: sana
we: sisi
what: nini
whatever: lolote
when: lini
when-link: wakati
where: wapi
where-from: kutoka wapi
where-link: ambapo
where-to: kwenda wapi
whereas: ilhali
wherever: popote
whether: kama
which: gani
whichever: yoyote
while: wakati
who: nani
whoever: yeyote
whose: -a nani
whose-link: ambaye … -ake
why: kwa nini
with: na
with-all-due-respect: kwa heshima zote
with-regard-to: kuhusiana na
within: ndani ya
without: bila
yes: ndiyo
you: wewe
you-plural: ninyi
your: -ako
abhor: kuchukia
accept: kukubali
accrue: kulimbikizwa
act: kutenda
add: kuongeza
adhere: kuzingatia
admire: kuvutiwa
admit: kukiri
adore: kupenda sana
affect: kuathiri
afford: kumudu
agree-consent: kukubali
alleviate: kutuliza
allot: kutenga
analyze: kuchambua
announce: kutangaza
answer: kujibu
apologize: kuomba msamaha
appear: kutokea
appreciate: kuthamini
argue: kugombana
arise: kuzuka
arrest: kukamata
arrive: kufika
ask: kuuliza
ask-for: kuomba
ask-request: kuomba
attack: kushambulia
attend: kuhudhuria
attract: kuvutia
automate: kufanya kiotomatiki
avoid: kuepuka
babysit: kutunza mtoto
bake: kuoka
bark: kubweka
be: kuwa
become: kuwa
beg: kusihi
begin: kuanza
believe: kuamini
belong: kuwa mali ya
bequeath: kurithisha
blame: kulaumu
blow: kuvuma
boil: kuchemsha
book-verb: kuweka nafasi
borrow: kuazima
break-down: kuharibika
break-intransitive: kuvunjika
bring: kuleta
brood: kuwaza kwa huzuni
build: kujenga
burn: kuunguza
burn-intransitive: kuungua
buy: kununua
call: kupiga simu
call-name: kuita
calm-verb: kutuliza
can: kuweza
cancel: kufuta
carry: kubeba
catch: kukamata
catch-fire: kushika moto
catch-transport: kuwahi
cause: kusababisha
celebrate: kusherehekea
change: kubadilisha
change-intransitive: kubadilika
change-mind: kubadili nia
charge-battery: kuchaji
cheat-swindle: kutapeli
check: kuangalia
chew: kutafuna
choose: kuchagua
chop: kukatakata
clap: kupiga makofi
clean-verb: kusafisha
clear-disperse: kutoweka
climb: kupanda
close: kufunga
clutch: kushikilia
collaborate: kushirikiana
collect: kukusanya
collide: kugongana
come: kuja
commute: kusafiri kwenda kazini
compare: kulinganisha
complain: kulalamika
complicate: kutatiza
comply: kutii
concede: kukubali
concentrate: kumakinika
conclude: kuhitimisha
condone: kufumbia macho
confess: kukiri
confide: kuambia siri
confirm: kuthibitisha
confuse-mix-up: kuchanganya
consider: kufikiria
consider-regard: kuona
consult: kushauriana
contain: kuwa na
continue: kuendelea
cook: kupika
cooperate: kushirikiana
cost: kugharimu
cough: kukohoa
crawl: kutambaa
create: kuanzisha
creep: kunyata
criticize: kukosoa
cross: kuvuka
cry: kulia
cut: kukata
damage-verb: kuharibu
dance: kucheza dansi
daydream: kuzama mawazoni
deceive: kudanganya
decide: kuamua
decline: kukataa
decorate: kupamba
deliver: kufikisha
demand: kudai
demolish: kubomoa
depend: kutegemea
deprive: kunyima
descend: kushuka
describe: kueleza
design-verb: kubuni
destroy: kuharibu
die: kufa
diminish: kupungua
dine: kula
disappear: kutoweka
discover: kugundua
discuss: kujadili
disperse: kutawanyika
do: kufanya
donate: kutoa msaada
draw: kuchora
drink: kunywa
drive: kuendesha
drown: kuzama
dye: kutia rangi
eat: kula
ebb: kupwa
echo-verb: kutoa mwangwi
edit: kuhariri
emulate: kuiga
end-verb: kuisha
enter: kuingia
estimate: kukadiria
evoke: kuamsha
exaggerate: kutia chumvi
examine: kuchunguza
excuse-verb: kuhalalisha
exist: kuna
exit: kutoka
expect: kutarajia
expire: kuisha muda
explain: kueleza
express: kueleza
fabricate: kutunga
fail: kushindwa
fail-to: kushindwa
fall: kuanguka
fall-asleep: kusinzia
fear-verb: kuhofia
feed: kulisha
feel: kuhisi
feign: kusingizia
fight: kupambana
finance-verb: kufadhili
find: kupata
finish: kumaliza
finish-rank: kushika nafasi
fish-verb: kuvua samaki
fit: kutosha
fix: kutengeneza
flatter: kusifia
flicker: kuwaka na kuzima
flourish: kustawi
fluctuate: kubadilikabadilika
fly: kuruka
follow: kufuata
follow-advice: kufuata
follow-logically: kumaanisha
forfeit: kupoteza
forget: kusahau
forgive: kusamehe
formulate: kubainisha
frown: kukunja uso
fry: kukaanga
fulfill: kutimiza
gasp: kushika pumzi
gather: kukusanyika
gaze: kutazama
get: kupata
giggle: kuchekacheka
give: kupa
gnaw: kuguguna
go: kwenda
go-out: kutoka
go-shopping: kwenda madukani
grab: kukamata
grow: kukua
grow-up: kukua
grumble: kunung'unika
haggle: kupatana bei
hand-out: kugawa
hand-verb: kukabidhi
hang: kuning'inia
happen: kutokea
harm-verb: kudhuru
hate: kuchukia
have: kuwa na
hear: kusikia
help: kusaidia
herald: kuashiria
hesitate: kusita
hinder: kuzuia
hire: kuajiri
hit: kupiga
hold: kushika
hold-event: kufanya
honk: kupiga honi
huddle: kujikunyata
hug: kukumbatia
hunt: kuwinda
hurt-injure: kuumiza
identify: kubaini
ignore: kupuuza
include: kujumuisha
influence-verb: kuathiri
inherit: kurithi
insist: kusisitiza
inspire: kutia msukumo
interrupt: kukatiza
interview-verb: kuhoji
invite: kualika
iron-verb: kupiga pasi
itch: kuwasha
keep: kuhifadhi
keep-store: kuweka
kiss: kubusu
knit: kufuma
know: kujua
know-person: kufahamu
lack: kukosa
lament: kuombolezea
land-verb: kutua
last-verb: kudumu
laugh: kucheka
lead-to: kusababisha
learn: kujifunza
leave: kuondoka
leave-behind: kuacha
leave-in-state: kuacha
lend: kuazima
let: kuruhusu
lie: kulala
like: kupenda
listen: kusikiliza
live: kuishi
lock: kufunga
look: kutazama
look-for: kutafuta
look-seem: kuonekana
lose: kupoteza
lose-game: kushindwa
love: kupenda
maintain: kutunza
make: kufanya
manage: kufanikiwa
march-verb: kupiga gwaride
may: huenda
may-allowed: kuruhusiwa
mean: kumaanisha
measure: kupima
mediate: kusuluhisha
meet: kukutana
meet-satisfy: kukidhi
melt: kuyeyuka
mention: kutaja
misplace: kupoteza
miss: kukosa
miss-event: kukosa
misunderstand: kuelewa vibaya
move: kusogea
multiply: kuongezeka
must: lazima
must-deduction: bila shaka
need: kuhitaji
neglect: kutelekeza
nod: kuitikia kwa kichwa
notice: kugundua
obey: kutii
offend: kuudhi
offer: kutoa
open: kufungua
order: kuagiza
outweigh: kuzidi
overestimate: kukuza
oversee: kusimamia
own-verb: kumiliki
pack: kufungasha
paint: kupaka rangi
pass: kupita
pass-exam: kufaulu
pay: kulipa
peel: kumenya
perch: kutua
pin-verb: kubana kwa pini
plan-verb: kupanga
play: kucheza
play-music: kupiga
plummet: kuporomoka
plunge: kujitosa
portray: kusawiri
postpone: kuahirisha
pounce: kurukia
pound-beat: kudunda
practice-verb: kufanya mazoezi
praise: kusifu
prefer: kupendelea
prepare: kuandaa
press: kubonyeza
print: kuchapisha
prolong: kurefusha
promise: kuahidi
pronounce: kutamka
protect: kulinda
prove: kuthibitisha
provoke: kuzua
publish: kuchapisha
pull: kuvuta
push: kusukuma
put: kuweka
rain-verb: kunyesha
raise: kuinua
raise-question: kuibua
reach: kufika
read: kusoma
realize: kutambua
reassure: kutia moyo
rebuild: kujenga upya
rebuke: kukemea
receive: kupokea
recognize: kutambua
recommend: kupendekeza
reduce: kupunguza
refund-verb: kurejesha
refuse: kukataa
register: kujisajili
regret: kusikitika
reject: kukataa
relax: kutulia
rely: kutegemea
remain: kubaki
remember: kukumbuka
reminisce: kukumbushana
remove: kuondoa
renew: kuhuisha
renovate: kukarabati
rent-verb: kukodi
repair: kutengeneza
repay: kurejesha
reply: kujibu
report-verb: kuripoti
require: kutaka
rescue: kuokoa
resent: kuchukizwa
resign: kujiuzulu
respect-verb: kuheshimu
respond: kujibu
return: kurudi
revise: kurekebisha
ring-verb: kulia
rise: kupanda
rub: kusugua
ruin: kuharibu
rumble: kunguruma
run: kukimbia
run-away: kukimbia
rush-in: kuingia mbio
rustle: kuchakacha
sacrifice-verb: kujitolea
sail: kusafiri baharini
save: kuokoa
save-economize: kuokoa
save-money: kuweka akiba
say: kusema
scrutinize: kupitia kwa makini
search: kutafuta
search-through: kupekua
see: kuona
seem: kuonekana
sell: kuuza
send: kutuma
serve: kuandaa
set-clock: kurekebisha
share: kushiriki
shave: kunyoa
shimmer: kumetameta
should: kupaswa
shout: kupiga kelele
show: kuonyesha
shrink: kupungua
sigh: kushusha pumzi
sign: kusaini
sing: kuimba
singe: kubabua
sink-verb: kuzama
sit: kukaa
sit-down: kuketi
skew: kupotosha
sleep: kulala
smell: kunuka
smile: kutabasamu
snore: kukoroma
solve: kutatua
sound-verb: kusikika
speak: kuzungumza
speculate: kukisia
spend: kutumia
spend-time: kukaa
sprout: kuota
squander: kufuja
stand: kusimama
stand-up: kusimama
stare: kukodolea macho
start: kuanza
stay: kubaki
steal: kuiba
step-verb: kukanyaga
stipulate: kubainisha
stir: kukoroga
stop: kusimama
stop-doing: kuacha
study: kusoma
submit: kuwasilisha
subsidize: kufadhili
substantiate: kuthibitisha
succeed: kufanikiwa
succumb: kushindwa
suffer: kusumbuliwa
suffice: kutosha
suggest: kupendekeza
support: kuunga mkono
survive: kuishi
suspect: kushuku
swap: kubadilishana
sweep: kufagia
swim: kuogelea
take: kuchukua
take-medicine: kumeza
take-out: kutoa
take-part: kushiriki
take-somewhere: kupeleka
take-time: kuchukua
take-transport: kupanda
talk: kuongea
taste-verb: kuonja
teach: kufundisha
teem: kufurika
tell: kuambia
tell-instruct: kuambia
tend: kuelekea
test-verb: kujaribu
thank: kushukuru
think: kufikiri
throw: kutupa
tidy-verb: kupanga
tie: kufunga
touch: kugusa
translate: kutafsiri
travel: kusafiri
treat-medically: kutibu
trust: kuamini
try: kujaribu
try-on: kujaribu
turn: kugeuka
turn-back: kurudi nyuma
turn-off: kuzima
turn-out: kubainika
underestimate: kukadiria chini
understand: kuelewa
unpack: kutoa vitu
unplug: kuchomoa
unravel: kufumbua
update: kusasisha
use: kutumia
value-verb: kuthamini
vanish: kutoweka
vindicate: kutetea
visit: kutembelea
wait: kusubiri
wake-up: kuamka
walk: kutembea
want: kutaka
warn: kuonya
wash: kuosha
waste: kupoteza
watch: kutazama
weaken: kudhoofisha
wear: kuvaa
whisper: kunong'ona
win: kushinda
wish: kutamani
withdraw: kujitoa
wonder: kujiuliza
work: kufanya kazi
work-function: kufanya kazi
worry: kuwa na wasiwasi
worry-someone: kutia wasiwasi
write: kuandika
yawn: kupiga miayo
ability: uwezo
accident: ajali
accountant: mhasibu
accuracy: usahihi
address: anwani
admirer: mpenzi wa siri
advantage: faida
advertising: matangazo
advice: ushauri
afternoon: alasiri
agility: wepesi
agreement: mkataba
airline: shirika la ndege
airport: uwanja wa ndege
alarm-clock: saa ya kengele
amateur: mwanagenzi
amazement: mshangao
amount: kiasi
animal: mnyama
ankle: kifundo cha mguu
annex: jengo la nyongeza
anniversary: maadhimisho
anonymity: kutotambulishwa
answer-noun: jibu
anthology: diwani
anthropology: anthropolojia
apartment: fleti
apology: ombi la msamaha
applause: makofi
apple: tufaha
appliance: kifaa cha umeme
applicant: mwombaji
application: maombi
appointment: miadi
apprentice: mwanagenzi
apprenticeship: mafunzo ya ufundi
april: Aprili
aptitude: kipawa
architect: msanifu majengo
architecture: usanifu majengo
area: eneo
argument-quarrel: ugomvi
armchair: kiti cha mikono
army: jeshi
article: makala
artifact: kifaa cha kale
artist: msanii
assistant: msaidizi
attention: umakini
audience: hadhira
authenticity: uhalisi
author: mwandishi
back-body: mgongo
backpack: begi la mgongoni
backup: nakala rudufu
bag: mkoba
baker: mwokaji
bakery: duka la mikate
balcony: roshani
bank: benki
banker: mmiliki wa benki
basement: chumba cha chini
basket: kikapu
bathroom: bafu
beach: ufukwe
beard: ndevu
bed: kitanda
bedroom: chumba cha kulala
bee: nyuki
beginner: mwanagenzi
beginning: mwanzo
behavior: tabia
bell: kengele
belongings: mali
bench: benchi
beneficiary: mrithi
bestseller: kitabu kinachouzwa sana
bicycle: baiskeli
bill: bili
biodiversity: bioanuwai
biology: biolojia
birthday: siku ya kuzaliwa
blanket: blanketi
blister: lengelenge
boat: mashua
body: mwili
bone: mfupa
book: kitabu
booking: nafasi
border: mpaka
boss: bosi
bottle: chupa
bottom: sehemu ya chini
bouquet: shada
bowl: bakuli
box: sanduku
bracelet: bangili
branch: tawi
bread: mkate
breakfast: kifungua kinywa
brevity: ufupi
bribe: rushwa
bridge: daraja
brochure: kipeperushi
budget: bajeti
building: jengo
burglar: mwizi
bus: basi
butter: siagi
button: kitufe
buyer: mnunuzi
cabbage: kabichi
cable: waya
cafe: mkahawa
cake: keki
calamity: janga
calculation: hesabu
campaign: kampeni
candidate: mwombaji
candle: mshumaa
canoe: mtumbwi
car: gari
carpenter: seremala
carrot: karoti
case: hali
castle: kasri
cat: paka
cave: pango
ceiling: dari
celebrity: mtu mashuhuri
cellar: ghala la chini
cello: selo
century: karne
chair: kiti
change-noun: badiliko
chapter: sura
character-story: mhusika
cheese: jibini
cherry: cheri
chess: sataranji
child: mtoto
chimney: bomba la moshi
chocolate: chokoleti
circle: duara
claim-noun: dai
classroom: darasa
client: mteja
climate: hali ya hewa
clinic: kliniki
clock: saa
closet: kabati
closing-time: wakati wa kufunga
coal: makaa ya mawe
coast: pwani
coat: koti
coffee: kahawa
cold-noun: baridi
collaboration: ushirikiano
collapse-noun: kuporomoka
colleague: mfanyakazi mwenza
collection: mkusanyiko
color: rangi
commodity: bidhaa
communication: mawasiliano
community: jamii
companionship: kuwa pamoja
company: kampuni
compensation: fidia
competition: shindano
complaint: lalamiko
concern: jambo la kujali
concert: tamasha
conductor: kiongozi wa okestra
conference: kongamano
conference-room: chumba cha mikutano
confidence: kujiamini
conjecture: makisio
consternation: fadhaa
constraint: kikwazo
consultation: mashauriano
contest: shindano
contract: mkataba
contractor: mkandarasi
cook-noun: mpishi
cookie: biskuti
cooking: upishi
copy: nakala
copy-imitation: mwigo
corner: kona
corporation: shirika
correlation: uhusiano
cost-noun: gharama
cottage: kijumba
counsel: nasaha
country: nchi
countryside: mashambani
course-direction: mkondo
criterion: kigezo
critic: mhakiki
criticism: ukosoaji
crowd: umati
crumb: chembechembe
cup: kikombe
curator: mhifadhi
current-water: mkondo
curtain: pazia
customer: mteja
cyclist: mwendesha baiskeli
damage: uharibifu
data: data
date: tarehe
daughter: binti
dawn: alfajiri
day: siku
daytime: mchana
debt: deni
decade: mwongo
deceit: udanganyifu
decision: uamuzi
degree: kiwango
delay: ucheleweshaji
delivery: usafirishaji
demolition: ubomoaji
dentist: daktari wa meno
deposit: amana
derision: dhihaka
desert: jangwa
design: muundo
desire: hamu
desk: dawati
dessert: kitindamlo
diagram: mchoro
difference: tofauti
dinner: chakula cha jioni
diploma: stashahada
director: mkurugenzi
discount: punguzo
discovery: ugunduzi
dishes: vyombo
dismay: fadhaa
dispute: mgogoro
doctor: daktari
document: hati
dog: mbwa
doll: mwanasesere
door: mlango
doubt-noun: shaka
draft: rasimu
drawback: hasara
drawing: mchoro
dress: gauni
driver: dereva
drought: ukame
drudgery: kazi ya kuchosha
duty: wajibu
eagle: tai
ear: sikio
economy: uchumi
editor: mhariri
egg: yai
electricity: umeme
elephant: tembo
elevator: lifti
embassy: ubalozi
employee: mfanyakazi
employer: mwajiri
end: mwisho
ending: mwisho
energy: nguvu
engine: injini
engineer: mhandisi
english: Kiingereza
entrance: lango
envelope: bahasha
environment: mazingira
equipment: vifaa
evening: jioni
evidence: ushahidi
exam: mtihani
exhibition: maonyesho
experience: uzoefu
experiment: jaribio
expert: mtaalamu
explanation: maelezo
explosion: mlipuko
extent: kiwango
extinction: kutoweka
eye: jicho
fabric: kitambaa
face: uso
fact: ukweli
factory: kiwanda
fame: umaarufu
family: familia
farm: shamba
father: baba
fatigue: uchovu
fear: hofu
fence: uzio
ferry: kivuko
festival: tamasha
fever: homa
field: shamba
figure-number: takwimu
figure-person: umbo la mtu
final-match: fainali
finger: kidole
fire-blaze: moto
firefighter: mzimamoto
fireplace: meko
fish: samaki
flattery: sifa za uongo
flavor: ladha
flaw: kasoro
flight: safari ya ndege
flood: mafuriko
flower: ua
flute: filimbi
fog: ukungu
food: chakula
food-additive: kiongezeo cha chakula
foot: mguu
forecast: utabiri
fossil: kisukuku
fountain: chemchemi
friday: Ijumaa
fridge: friji
friend: rafiki
friendship: urafiki
fruit: tunda
frustration: kero
frying-pan: kikaango
furniture: samani
future: wakati ujao
gale: upepo mkali
gallery: jumba la sanaa
garage: gereji
garden: bustani
gardener: mtunza bustani
garlic: kitunguu saumu
gate: lango
gem: kito
genius: gwiji
gift: zawadi
glasses: miwani
glove: glavu
goalkeeper: kipa
goods: bidhaa
goose: bata bukini
gourmet: mpenda vinono
graduation: kuhitimu
grass: nyasi
grievance: lalamiko
guest: mgeni
guidebook: kitabu cha mwongozo
guitar: gitaa
gym: ukumbi wa mazoezi
habit: tabia
hand: mkono
happiness: furaha
harbor: bandari
hat: kofia
head: kichwa
headline: kichwa cha habari
heart: moyo
heating: mfumo wa joto
hedge: uzio wa miti
helicopter: helikopta
helmet: kofia ngumu
help-noun: msaada
hero: mhusika mkuu
hero-brave: shujaa
heroine: mhusika mkuu
highway: barabara kuu
hill: kilima
holiday: sikukuu
home: nyumbani
honey: asali
hospital: hospitali
hostel: hosteli
hotel: hoteli
hour: saa
house: nyumba
hunger: njaa
husband: mume
hypothesis: nadharia tete
ice: barafu
ice-cream: aiskrimu
idea: wazo
idiosyncrasy: tabia ya kipekee
illness: ugonjwa
income: kipato
infection: maambukizi
ingredient: kiungo
inheritance: urithi
injustice: dhuluma
insect: mdudu
inside: ndani
inspection: ukaguzi
instrument: ala
insurance: bima
intention: nia
interest-money: riba
intermediary: mpatanishi
intuition: hisia
investigation: uchunguzi
investor: mwekezaji
invoice: ankara
iron: chuma
island: kisiwa
itinerary: ratiba ya safari
jacket: koti
jam: jamu
jargon: istilahi
jazz: jazi
job: kazi
job-interview: usaili
journalism: uandishi wa habari
journalist: mwandishi wa habari
journey: safari
joy: furaha
judge-contest: jaji
judgment: busara
juice: juisi
key: ufunguo
kind: aina
kitchen: jiko
kitten: mtoto wa paka
knack: kipaji
knife: kisu
laboratory: maabara
lack-noun: ukosefu
ladder: ngazi
lake: ziwa
landlady: mama mwenye nyumba
landlord: mwenye nyumba
language: lugha
lap: mapaja
laptop: kompyuta mpakato
lawyer: wakili
leak-noun: uvujaji
lease: mkataba wa upangaji
lecture: mhadhara
lesson: somo
letter: barua
lettuce: letasi
library: maktaba
life: maisha
light: mwanga
light-lamp: taa
lighting: taa
likelihood: uwezekano
list: orodha
loan: mkopo
logo: nembo
loss: upotevu
luck: bahati
luggage: mizigo
malfunction: hitilafu
malice: nia mbaya
man: mwanamume
manager: meneja
manufacturer: mtengenezaji
manuscript: mswada
map: ramani
marathon: marathoni
mark: alama
market: soko
marriage: ndoa
masterpiece: kazi bora
material: nyenzo
matter: suala
meadow: uwanda wa nyasi
meal: mlo
meaning: maana
meat: nyama
mechanic: fundi
mechanism: mtambo
medal: medali
medication: dawa
medicine: dawa
meeting: mkutano
melody: melodi
memory: kumbukumbu
memory-recollection: kumbukumbu
menu: menyu
merger: muungano
merit: ubora
message: ujumbe
method: mbinu
methodology: mbinu za utafiti
microscope: hadubini
middle: katikati
midnight: saa sita usiku
milk: maziwa
mill: kinu
millionaire: milionea
mind: akili
minute: dakika
mirror: kioo
mistake: kosa
misunderstanding: kutoelewana
mixture: mchanganyiko
model-original: kielelezo
moment: muda mfupi
monday: Jumatatu
money: pesa
month: mwezi
moonlight: mbalamwezi
morning: asubuhi
mother: mama
motorcycle: pikipiki
mountain: mlima
mountaineer: mpanda milima
mouse: panya
mouth: mdomo
movie: filamu
museum: jumba la makumbusho
mushroom: uyoga
music: muziki
musical-instrument: ala ya muziki
mystery: fumbo
name: jina
nap: usingizi wa mchana
necessity: ulazima
necklace: mkufu
neighbor: jirani
neighborhood: mtaa
news: habari
newspaper: gazeti
night: usiku
noise: kelele
noon: adhuhuri
north: kaskazini
nose: pua
nostalgia: hamu ya zamani
note: kijibarua
novel: riwaya
number: namba
nurse: muuguzi
object: kitu
obligation: wajibu
ocean: bahari
offer-noun: ofa
office: ofisi
old-age: uzee
older-brother: kaka
olive: zeituni
onion: kitunguu
opinion: maoni
optimist: mtu mwenye matumaini
option: chaguo
orchard: shamba la matunda
orchestra: okestra
origin: asili
outcome: matokeo
outset: mwanzo
outside: nje
owl: bundi
package: kifurushi
page: ukurasa
pain: maumivu
painting: mchoro
pan: kikaango
pancake: chapati ya maji
panorama: mandhari
parasite: kimelea
parent: mzazi
park: bustani
parrot: kasuku
part: sehemu
participant: mshiriki
party: sherehe
party-contract: upande
passenger: abiria
passport: pasipoti
past-noun: yaliyopita
pasta: tambi
path: njia
patience: subira
patient: mgonjwa
payment: malipo
peach: pichi
peanut: karanga
pear: pea
peasant: mkulima
pedestrian: mtembea kwa miguu
pencil: penseli
peninsula: rasi
pension: pensheni
people: watu
person: mtu
pessimist: mtu asiye na matumaini
pharmacy: duka la dawa
philanthropist: mhisani
phone: simu
photo: picha
piano: piano
picnic: mandari
pie: pai
piece: kipande
pigeon: njiwa
pill: kidonge
pine-tree: msonobari
pineapple: nanasi
pizza: piza
place: mahali
plan: mpango
plane: ndege
planet: sayari
plant: mmea
plastic: plastiki
plate: sahani
platform: jukwaa
plumber: fundi bomba
plumbing: mabomba
population: idadi ya watu
porch: baraza
portrait: taswira
possibility: uwezekano
postcard: postikadi
posterity: vizazi vijavyo
pot: sufuria
potato: kiazi
precision: usahihi
preconception: dhana ya awali
predecessor: mtangulizi
presentation: wasilisho
price: bei
printer: printa
prize: tuzo
problem: tatizo
procedure: utaratibu
profession: taaluma
professional-noun: mtaalamu
professor: profesa
profit: faida
profitability: faida
progress: maendeleo
project: mradi
proof: uthibitisho
proposal: pendekezo
proposition: pendekezo
publisher: mchapishaji
pumpkin: boga
puppy: mtoto wa mbwa
purpose: kusudi
qualm: mashaka
queen: malkia
question: swali
radiator: kipasha joto
rain: mvua
rainbow: upinde wa mvua
raincoat: koti la mvua
reader: msomaji
reason: sababu
reassurance: faraja
receipt: risiti
recipe: maelekezo ya upishi
recluse: mtu anayejitenga
reconciliation: maridhiano
refrigerator: jokofu
refund: marejesho ya pesa
region: eneo
remark: kauli
remorse: majuto
removal: uondoaji
rent-noun: kodi
repair-noun: ukarabati
report: ripoti
reproach: lawama
requirement: hitaji
research: utafiti
researcher: mtafiti
resemblance: kufanana
reservation: nafasi
resident: mkazi
resilience: ustahimilivu
resource: rasilimali
restaurant: mgahawa
restoration: ukarabati
restroom: choo
result: matokeo
rice: wali
rift: mfarakano
right-entitlement: haki
ring: pete
risk: hatari
river: mto
road: barabara
rock: jiwe
room: chumba
roommate: mwenza wa chumba
route: njia
routine: ratiba
rug: zulia
rule: kanuni
rumor: uvumi
runner: mkimbiaji
sacrifice: kujitolea
safety: usalama
sailor: baharia
salad: saladi
salary: mshahara
sale: mauzo
salt: chumvi
sample: sampuli
sandal: ndara
sandwich: sandwichi
sarcasm: kejeli
saturday: Jumamosi
sauce: mchuzi
savings: akiba
scarf: skafu
schedule: ratiba
scholarship: ufadhili wa masomo
school: shule
science: sayansi
scientist: mwanasayansi
scooter: skuta
screenplay: mswada wa filamu
seat: kiti
second-time: sekunde
seed: mbegu
seedling: mche
seller: muuzaji
seminar: semina
sequel: mwendelezo
service-transport: huduma
setback: kikwazo
shame: aibu
share-stock: hisa
shelf: rafu
shift: zamu
ship: meli
shirt: shati
shoe: kiatu
shoelace: kamba ya kiatu
shower: bomba la mvua
side: upande
side-effect: madhara
silence: ukimya
silhouette: umbo
simplicity: usahili
situation: hali
sketch: mchoro
sketchbook: daftari la michoro
sleep-noun: usingizi
slice: kipande
smell-noun: harufu
smile-noun: tabasamu
snail: konokono
snowstorm: dhoruba ya theluji
soap: sabuni
soccer: soka
sofa: sofa
soil: udongo
solitude: upweke
solution: suluhisho
son: mwana wa kiume
song: wimbo
sorrow: huzuni
soul: roho
soup: supu
south: kusini
souvenir: zawadi ya ukumbusho
species: spishi
specimen: sampuli
speech: hotuba
spelling: tahajia
spice: kiungo
spider: buibui
spontaneity: kutenda bila kupanga
spoon: kijiko
spoonful: kijiko
spring: majira ya kuchipua
stain: doa
staircase: ngazi
stairs: ngazi
stamina: pumzi
star: nyota
state: hali
station: stesheni
steel: chuma cha pua
stew: mchuzi
stomachache: maumivu ya tumbo
store: duka
storm: dhoruba
story: hadithi
stove: jiko
stranger: mgeni
street: mtaa
strength: nguvu
stress: msongo wa mawazo
strong-point: kipaji
student: mwanafunzi
studio: studio
study-noun: utafiti
subordinate: mtu wa chini
subsidy: ruzuku
subtitle: manukuu
suburb: kitongoji
success: mafanikio
sugar: sukari
suit: suti
suitcase: sanduku
summer: kiangazi
summit: kilele
sunday: Jumapili
sunrise: mawio
sunset: machweo
supplier: msambazaji
suspension: usitishaji
sweater: sweta
synopsis: muhtasari
table: meza
tactic: mbinu
talent: kipaji
task: kazi
taxi: teksi
tea: chai
teacher: mwalimu
tear: chozi
technical-drawing: mchoro wa kiufundi
telescope: darubini
temptation: kishawishi
tenacity: ukakamavu
tenant: mpangaji
tennis: tenisi
terms: masharti
terrace: baraza
terrain: ardhi
theater: ukumbi wa maigizo
theory: nadharia
thermometer: kipimajoto
thesis: tasnifu
thief: mwizi
thing: kitu
thirst: kiu
ticket: tiketi
tide: maji kujaa na kupwa
time: muda
time-occasion: mara
times-period: nyakati
timidity: haya
tomato: nyanya
tone: sauti
top: kilele
tourist: mtalii
towel: taulo
town: mji
traffic: msongamano wa magari
traffic-light: taa ya barabarani
train: treni
tram: tramu
traveler: msafiri
tree: mti
trifle: jambo dogo
trip: safari
truck: lori
trust-noun: imani
truth: ukweli
tuesday: Jumanne
tulip: tulipu
tunnel: handaki
umbrella: mwavuli
university: chuo kikuu
use-benefit: faida
vaccine: chanjo
valley: bonde
value: thamani
van: gari la mizigo
vase: chombo cha maua
vegetable: mboga
vegetation: uoto
ventilation: mzunguko wa hewa
verge: ukingo
vicinity: maeneo ya karibu
village: kijiji
villager: mwanakijiji
vinegar: siki
violet: ua la urujuani
violin: fidla
virtuoso: bingwa
visa: viza
visit-noun: ziara
visitor: mgeni
voice: sauti
volcano: volkano
volunteer: mtu wa kujitolea
wage: mshahara
wait-noun: kusubiri
waiter: mhudumu
walk-noun: matembezi
wallet: pochi
warning: onyo
washing-machine: mashine ya kufulia
watch-noun: saa
water: maji
waterfall: maporomoko ya maji
waterfront: ufukwe
wave: wimbi
way: namna
way-route: njia
website: tovuti
wedding: harusi
wedding-dress: gauni la harusi
weed: gugu
week: wiki
whale: nyangumi
wheat: ngano
wife: mke
wildflower: ua la porini
wind: upepo
window: dirisha
winner: mshindi
winter: majira ya baridi
woman: mwanamke
wood: mbao
word: neno
work-noun: kazi
worker: mfanyakazi
workshop: karakana
world: dunia
wound: jeraha
wrist: kifundo cha mkono
writer: mwandishi
yacht: boti ya kifahari
year: mwaka
yoga: yoga
younger-sister: dada mdogo
youth: ujana
zoology: zoolojia
able: -enye uwezo
absurd: -a kipuuzi
accustomed: kuzoea
additional: -a ziada
affordable: -a bei nafuu
afraid: kuogopa
aghast: kupigwa na butwaa
allergic: -enye mzio
alone: peke yake
ancient: -a kale
annual: -a kila mwaka
antique: -a kale
apprehensive: -enye wasiwasi
arduous: -gumu
asleep: kulala
astonished: kustaajabu
austere: bila mapambo
averse: kupinga
bad: -baya
beautiful: -zuri
big: -kubwa
black: -eusi
blue: -a buluu
brave: jasiri
bright: -enye mwanga
brown: -a kahawia
bureaucratic: -a urasimu
busy: -enye shughuli
callous: -a kikatili
candid: -a wazi
certain: -enye uhakika
cheap: -a bei nafuu
chilly: -a baridi
clean: safi
clear: wazi
close-adj: -a karibu
closed: kufungwa
coastal: -a pwani
cognitive: -a kufikiri
cold: baridi
comfortable: -a starehe
conciliatory: -a maridhiano
conscientious: -a uangalifu
contemporary: -a kisasa
contractual: -a kimkataba
convenient: -a kufaa
convinced: kushawishika
correct: sahihi
counterproductive: -enye matokeo kinyume
cozy: -a starehe
credible: -a kuaminika
crowded: kujaa watu
curious: -dadisi
cynical: -enye dhana mbaya
daily: -a kila siku
dangerous: hatari
daunting: -a kutisha
dear: mpendwa
delicious: -tamu
delighted: kufurahi
demanding: -kali
dense: -zito
derelict: -bovu
detailed: -a kina
detrimental: -enye madhara
different: tofauti
difficult: -gumu
disparaging: -a dharau
distant: -a mbali
dry: -kavu
durable: imara
easy: rahisi
eccentric: -enye vituko
elaborate: -a kina
elated: kufurahi sana
elderly: -zee
elegant: maridadi
embarrassed: kuona aibu
eminent: mashuhuri
empty: -tupu
energetic: -changamfu
enormous: -kubwa mno
entitled: -enye haki
ephemeral: -a kupita
ethical: -a kimaadili
exhausted: kuchoka kabisa
exhausting: -a kuchosha
expensive: ghali
experienced: -zoefu
extra: -a ziada
fake: bandia
familiar: -a kuzoeleka
famous: maarufu
fascinating: -a kuvutia
faulty: -bovu
favorite: kipenzi
ferocious: -kali
financial: -a kifedha
fine-acceptable: sawa
first: -a kwanza
fixed: thabiti
flexible: -a kubadilika
forgetful: -sahaulifu
forlorn: -kiwa
formal: rasmi
former-first: -a kwanza
formidable: -kubwa ajabu
free-of-charge: -a bure
fresh: -bichi
fried: -a kukaanga
full: kujaa
furious: kughadhabika
future-adj: -a baadaye
generous: -karimu
gentle: -pole
genuine: -a kweli
glad: kufurahi
gloomy: -enye huzuni
good: -zuri
great-degree: -kubwa
green: -a kijani
haphazard: -a kubahatisha
happy: -enye furaha
harmless: bila madhara
haughty: -enye kiburi
heavy: -zito
heavy-intense: -kubwa
helpful: -enye msaada
heroic: shujaa
high: -a juu
horrible: -baya sana
hostile: -enye uadui
hot: -a moto
huge: -kubwa sana
human: -a binadamu
hungry: -enye njaa
icy: -a baridi kali
immense: -kubwa mno
impeccable: bila dosari
imperceptible: kutoonekana
impossible: kutowezekana
independent: huru
indignant: kukasirika
inexcusable: kutosameheka
infallible: kutokosea
ingenious: -a kistadi
inscrutable: -a mafumbo
insensitive: -a kuudhi
insightful: -a kina
ironic: -a kinaya
isolated: kutengwa
knowledgeable: -enye maarifa
large: -kubwa
last: -a mwisho
last-previous: -liopita
lasting: -a kudumu
late: kuchelewa
latter: -a pili
lazy: -vivu
likely: -enye uwezekano
limitless: bila kikomo
local: -a eneo
lonely: -pweke
long: -refu
lost: kupotea
loud: -a sauti kubwa
low: -a chini
ludicrous: -a kuchekesha
lyrical: -a kishairi
magnanimous: -ungwana
magnificent: -zuri ajabu
main: -kuu
married: kuoana
meager: haba
medieval: -a enzi za kati
melancholy: -a huzuni
meteorological: -a hali ya hewa
methodical: -a utaratibu
meticulous: -a umakini
mild: -dogo
mistaken: kukosea
modern: -a kisasa
modest-small: -dogo
monotonous: -a kuchosha
monthly: -a kila mwezi
naive: -jinga
narrow: -embamba
near-adj: -a karibu
necessary: -a lazima
negligible: -dogo mno
new: -pya
next: -jao
nice: -zuri
noisy: -enye kelele
numb: kufa ganzi
obliged: kuwajibika
offended: kuudhika
old: -a zamani
only-adj: pekee
optimistic: -enye matumaini
opulent: -a kifahari
orange-color: -a rangi ya machungwa
ornate: -enye nakshi
outmoded: kupitwa na wakati
painstaking: -a uangalifu
paramount: muhimu zaidi
perceptive: -enye utambuzi
perfect: -kamilifu
phenomenal: -a ajabu
plain: -a kawaida
plausible: -a kuaminika
pleasant: -a kupendeza
poisonous: -enye sumu
popular: maarufu
possible: kuwezekana
precious: -a thamani
prestigious: -enye hadhi
profound: -zito
prohibitive: ghali mno
prone: katika hatari
proud: kujivunia
public: -a hadhara
punctual: kuwahi
quiet: -tulivu
rare: adimu
raw: -bichi
ready: tayari
realistic: -enye uhalisia
reasonable: nafuu
red: -ekundu
refreshing: -a kuburudisha
regular: -a mara kwa mara
reliable: -a kuaminika
relieved: kufarijika
remarkable: -a ajabu
resounding: -a kishindo
retired: -staafu
rickety: -a kuyumba
right-person: sahihi
rural: -a vijijini
safe: salama
salty: -enye chumvi
same: ileile
sarcastic: -enye kejeli
satisfied: kuridhika
scared: kuogopa
second: -a pili
sedentary: -a kukaa
sensible: -enye busara
sentimental: -a kihisia
serious: -zito
sharp: -kali
short: -fupi
sick: -gonjwa
small: -dogo
smooth: laini
soft: laini
solar: -a jua
sole: pekee
solitary: -pweke
spacious: -enye nafasi
spare: -a akiba
special: maalumu
spicy: -enye pilipili
spontaneous: -a papo kwa papo
steep: -enye mwinuko
still-motionless: tuli
strange: -a ajabu
stray: -a mtaani
stressful: -enye shinikizo
strict: -kali
stringent: -kali
structural: -a kimuundo
stuffy: bila hewa
suburban: -a nje ya mji
superficial: -a juujuu
superfluous: kutohitajika
surprised: kushangaa
tacit: -a kimyakimya
tactful: -enye staha
talented: -enye kipaji
tall: -refu
technical: -a kiufundi
tedious: -a kuchosha
third: -a tatu
thoughtful: -a kujali
timid: -enye haya
tiny: -dogo sana
tired: kuchoka
touched: kuguswa
tranquil: tulivu
treacherous: -a hatari
true: kweli
unable: kushindwa
unaware: kutojua
uncanny: -a kustaajabisha
unemployed: bila kazi
unequivocal: dhahiri
unexpected: kutotarajiwa
unlikely: nadra
unnerving: -a kutisha
unusual: -a ajabu
upset: kuudhika
urban: -a mijini
urgent: -a dharura
useful: -enye manufaa
useless: bure
warm: -enye joto
wary: -enye tahadhari
wealthy: tajiri
well-paid: -enye mshahara mzuri
white: -eupe
whole: -zima
wild: -a porini
wise: -a busara
wooden: -a mbao
worth: kustahili
young: kijana
abroad: nje ya nchi
admittedly: ni kweli
again: tena
ahead: mbele
all-the-more: hata zaidi
almost: karibu
already: tayari
always: daima
anyway: hata hivyo
at-first: mwanzoni
at-least: angalau
at-that-time: wakati huo
away: mbali
back: kurudi
barely: kwa shida
beforehand: kabla
bravely: kwa ujasiri
by-mistake: kimakosa
calmly: kwa utulivu
carefully: kwa uangalifu
clearly: waziwazi
completely: kabisa
confidently: kwa kujiamini
constantly: bila kukoma
correctly: kwa usahihi
desperately: kwa udi na uvumba
differently: tofauti
diligently: kwa bidii
earlier: awali
early: mapema
easily: kwa urahisi
enormously: mno
entirely: kabisa
eventually: hatimaye
ever: kuwahi
everywhere: kila mahali
exactly: hasa
far: mbali
fiercely: vikali
finally: hatimaye
first-adv: kwanza
first-time: kwa mara ya kwanza
fluently: kwa ufasaha
for-free: bure
formerly: zamani
frankly: kusema kweli
generally: kwa kawaida
generously: kwa ukarimu
gently: taratibu
gladly: kwa furaha
happily: kwa raha
hard-adv: kwa bidii
hardly: kwa shida
hardly-ironic: si hasa
heavily: kwa wingi
here: hapa
high-adv: juu
hysterically: kwa fujo
immediately: mara moja
in-detail: kwa kina
in-person: ana kwa ana
incidentally: kwa taarifa tu
indefinitely: kwa muda usiojulikana
inside-adv: ndani
instinctively: bila kufikiri
irrevocably: moja kwa moja
just: sasa hivi
last-night: jana usiku
late-adv: kwa kuchelewa
later: baadaye
legally: kisheria
long-ago: zamani
long-time: muda mrefu
loudly: kwa sauti
necessarily: lazima
nervously: kwa wasiwasi
never: kamwe
nevertheless: hata hivyo
normally: kwa kawaida
notoriously: kwa sifa mbaya
now: sasa
of-course: bila shaka
often: mara nyingi
on-reflection: baada ya kutafakari
on-time: kwa wakati
once: mara moja
once-formerly: wakati fulani
one-day: siku moja
online: mtandaoni
outdoors: nje
outside-adv: nje
overnight: kwa usiku mmoja
patiently: kwa uvumilivu
perhaps: labda
precisely: kamili
probably: pengine
proudly: kwa fahari
quickly: haraka
quietly: kimyakimya
quite-possibly: yawezekana kabisa
rarely: mara chache
rather: kiasi
really: kweli
reluctantly: shingo upande
respectively: mtawalia
right-direction: kulia
secretly: kisirisiri
seldom: mara chache
significantly: kwa kiasi kikubwa
silently: kimyakimya
simply: tu
slightly: kidogo
slowly: polepole
smugly: kwa majivuno
sometimes: wakati mwingine
somewhat: kwa kiasi fulani
soon: punde
still: bado
substantially: kwa kiasi kikubwa
suddenly: ghafla
sufficiently: vya kutosha
surreptitiously: kwa siri
terribly: mno
there: huko
today: leo
together: pamoja
tomorrow: kesho
tonight: leo usiku
twice: mara mbili
unfortunately: kwa bahati mbaya
unusually: kuliko kawaida
upstairs: ghorofani
usually: kwa kawaida
warmly: kwa dhati
well: vizuri
wholly: kabisa
wistfully: kwa hamu
yesterday: jana
yet: bado
