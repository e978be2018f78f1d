mia: मिया
ms-novak: नोवाक मॅडम
nina: नीना
sara: सारा
leo: लिओ
mr-silva: सिल्वा काका
omar: उमर
tom: टॉम
cairo: कैरो
canada: कॅनडा
india: भारत
paris: पॅरिस
tokyo: टोकियो
a-few: काही
a-little: थोडा
about: बद्दल
about-to: बेतात
across: पलीकडे
after: नंतर
against: विरुद्ध
ago: पूर्वी
all: सर्व
along: कडेने
also: सुद्धा
although: जरी
among: पैकी
and: आणि
any: कोणताही
anyone: कोणी
anything: काहीही
anything-but: मुळीच नाही
around: भोवती
as: प्रमाणे
as-if: जणू
as-long-as: असेल तर
as-soon-as: त्याच क्षणी
at: पाशी
because: कारण
because-of: मुळे
before: आधी
behind: मागे
between: दरम्यान
both: दोन्ही
but: पण
but-rather: तर
by: द्वारे
congratulations: अभिनंदन
despite: असूनही
down: खाली
during: दरम्यान
each-other: एकमेक
eight: आठ
either: एकतर
enough: पुरेसा
even: सुद्धा
even-if: जरी
every: दर
everyone: प्रत्येक जण
everything: सगळं
excuse-me: माफ करा
far-from: दूरच
few: मोजके
five: पाच
for: साठी
for-duration: काळासाठी
forty: चाळीस
four: चार
from: पासून
he: तो
her: तिचा
his: त्याचा
how: कसा
how-long: किती वेळ
how-many: किती
how-much: किती
however: मात्र
i: मी
if: जर
in: मध्ये
in-accordance-with: नुसार
in-case: खबरदारी म्हणून
in-front: समोर
in-terms-of: दृष्टीने
in-view-of: लक्षात घेता
instead-of: ऐवजी
into: आत
it: ते
its: त्याचा
judging-by: पाहता
just-as: ज्याप्रमाणे
least: सर्वात कमी
less: कमी
let-alone: सोडाच
like-similar: सारखा
little-amount: कमी
many: खूप
million: दहा लाख
more: जास्त
most: सर्वात
much: खूप
my: माझा
near: जवळ
neither: ना
next-to: शेजारी
nine: नऊ
no: नाही
no-matter: काहीही असो
no-sooner: तोच
nobody: कोणीही नाही
none: एकही नाही
nor: ना
not: नाही
nothing: काहीच नाही
oclock: वाजता
of: चा
on: वर
on-condition-that: अटीवर
one: एक
one-general: माणूस
only: फक्त
or: किंवा
other: दुसरा
otherwise: नाहीतर
our: आमचा
out: बाहेर
outside-of: बाहेर
over: वर
owing-to: मुळे
own: आपला
please: कृपया
plenty: भरपूर
provided-that: तरच
self: स्वतः
several: अनेक
she: ती
since: पासून
six: सहा
so: म्हणून
so-degree: इतका
so-that: म्हणून
some: काही
someone: कोणीतरी
something: काहीतरी
sorry: माफ करा
such: असा
ten: दहा
than: पेक्षा
thank-you: धन्यवाद
that: तो
that-clause: की
their: त्यांचा
then: मग
they: ते
thirty: तीस
this: हा
three: तीन
through: मधून
throughout: भर
thus: असा
to: ला
too: फारच
toward: कडे
twelve: बारा
twenty: वीस
two: दोन
under: खाली
unless: शिवाय
until: पर्यंत
up: वर
very: खूप
we: आम्ही
what: काय
whatever: काहीही
when: कधी
when-link: जेव्हा
where: कुठे
where-from: कुठून
where-link: जिथे
where-to: कुठे
whereas: तर
wherever: कुठेही
whether: की नाही
which: कोणता
whichever: कोणताही
while: असताना
who: कोण
whoever: जो कोणी
whose: कोणाचा
whose-link: ज्याचा
why: का
with: बरोबर
with-all-due-respect: पूर्ण आदर राखून
with-regard-to: संदर्भात
within: आत
without: शिवाय
yes: हो
you: तू
you-plural: तुम्ही
your: तुझा
abhor: तिटकारा असणे
accept: स्वीकारणे
accrue: चढणे
act: वागणे
add: घालणे
adhere: पालन करणे
admire: कौतुक वाटणे
admit: कबूल करणे
adore: अतिशय आवडणे
affect: परिणाम करणे
afford: परवडणे
agree-consent: तयार होणे
alleviate: शमवणे
allot: राखणे
analyze: विश्लेषण करणे
announce: जाहीर करणे
answer: उत्तर देणे
apologize: माफी मागणे
appear: समोर येणे
appreciate: कदर असणे
argue: भांडणे
arise: उद्भवणे
arrest: अटक करणे
arrive: पोहोचणे
ask: विचारणे
ask-for: मागणे
ask-request: सांगणे
attack: हल्ला करणे
attend: हजर राहणे
attract: आकर्षित करणे
automate: स्वयंचलित करणे
avoid: टाळणे
babysit: मूल सांभाळणे
bake: भाजणे
bark: भुंकणे
be: असणे
become: होणे
beg: विनवणी करणे
begin: सुरुवात करणे
believe: विश्वास ठेवणे
belong: मालकीचा असणे
bequeath: मृत्युपत्राद्वारे देणे
blame: दोष देणे
blow: वाहणे
boil: उकळणे
book-verb: बुक करणे
borrow: उसने घेणे
break-down: बिघडणे
break-intransitive: तुटणे
bring: आणणे
brood: कुढणे
build: बांधणे
burn: जाळणे
burn-intransitive: जळणे
buy: विकत घेणे
call: फोन करणे
call-name: म्हणणे
calm-verb: शांत करणे
can: शकणे
cancel: रद्द करणे
carry: वाहून नेणे
catch: पकडणे
catch-fire: पेट घेणे
catch-transport: गाठणे
cause: घडवणे
celebrate: साजरा करणे
change: बदलणे
change-intransitive: बदलणे
change-mind: विचार बदलणे
charge-battery: चार्ज करणे
cheat-swindle: फसवणूक करणे
check: तपासणे
chew: चावणे
choose: निवडणे
chop: चिरणे
clap: टाळ्या वाजवणे
clean-verb: साफ करणे
clear-disperse: विरणे
climb: चढणे
close: बंद करणे
clutch: घट्ट धरणे
collaborate: एकत्र काम करणे
collect: जमवणे
collide: धडकणे
come: येणे
commute: ये-जा करणे
compare: तुलना करणे
complain: तक्रार करणे
complicate: किचकट करणे
comply: पाळणे
concede: मान्य करणे
concentrate: लक्ष केंद्रित करणे
conclude: निष्कर्ष काढणे
condone: खपवून घेणे
confess: कबूल करणे
confide: मन मोकळं करणे
confirm: निश्चित करणे
confuse-mix-up: गोंधळ होणे
consider: विचार करणे
consider-regard: मानणे
consult: सल्ला घेणे
contain: समाविष्ट असणे
continue: करत राहणे
cook: शिजवणे
cooperate: सहकार्य करणे
cost: खर्च येणे
cough: खोकणे
crawl: रांगणे
create: निर्माण करणे
creep: दबकत जाणे
criticize: टीका करणे
cross: ओलांडणे
cry: रडणे
cut: कापणे
damage-verb: नुकसान करणे
dance: नाचणे
daydream: दिवास्वप्न पाहणे
deceive: फसवणे
decide: निर्णय घेणे
decline: नकार देणे
decorate: सजवणे
deliver: पोहोचवणे
demand: मागणी करणे
demolish: पाडणे
depend: अवलंबून असणे
deprive: वंचित ठेवणे
descend: उतरणे
describe: वर्णन करणे
design-verb: डिझाइन करणे
destroy: नासधूस करणे
die: मरणे
diminish: घटणे
dine: जेवणे
disappear: नाहीसा होणे
discover: शोधून काढणे
discuss: चर्चा करणे
disperse: पांगणे
do: करणे
donate: दान करणे
draw: चित्र काढणे
drink: पिणे
drive: चालवणे
drown: बुडणे
dye: रंगवणे
eat: खाणे
ebb: ओसरणे
echo-verb: घुमणे
edit: संपादन करणे
emulate: अनुकरण करणे
end-verb: संपणे
enter: शिरणे
estimate: अंदाज करणे
evoke: जागवणे
exaggerate: अतिशयोक्ती करणे
examine: तपासणे
excuse-verb: समर्थन करणे
exist: असणे
exit: बाहेर पडणे
expect: अपेक्षा असणे
expire: मुदत संपणे
explain: समजावून सांगणे
express: व्यक्त करणे
fabricate: रचणे
fail: फसणे
fail-to: कसूर करणे
fall: पडणे
fall-asleep: झोप लागणे
fear-verb: घाबरणे
feed: खायला घालणे
feel: वाटणे
feign: सोंग घेणे
fight: लढणे
finance-verb: वित्तपुरवठा करणे
find: सापडणे
finish: संपवणे
finish-rank: क्रमांक मिळवणे
fish-verb: मासे पकडणे
fit: बसणे
fix: दुरुस्त करणे
flatter: खुशामत करणे
flicker: लुकलुकणे
flourish: बहरणे
fluctuate: चढउतार होणे
fly: उडणे
follow: मागोमाग जाणे
follow-advice: पाळणे
follow-logically: निष्पन्न होणे
forfeit: जप्त होणे
forget: विसरणे
forgive: माफ करणे
formulate: मांडणे
frown: आठ्या घालणे
fry: तळणे
fulfill: पूर्ण करणे
gasp: आ वासणे
gather: जमणे
gaze: न्याहाळणे
get: मिळणे
giggle: खुदकन हसणे
give: देणे
gnaw: कुरतडणे
go: जाणे
go-out: बाहेर जाणे
go-shopping: खरेदीला जाणे
grab: पकडणे
grow: वाढणे
grow-up: मोठा होणे
grumble: कुरकुरणे
haggle: घासाघीस करणे
hand-out: वाटणे
hand-verb: सोपवणे
hang: टांगणे
happen: घडणे
harm-verb: हानी करणे
hate: तिरस्कार करणे
have: जवळ असणे
hear: ऐकणे
help: मदत करणे
herald: नांदी असणे
hesitate: कचरणे
hinder: अडथळा आणणे
hire: नेमणे
hit: मारणे
hold: धरणे
hold-event: आयोजित करणे
honk: हॉर्न वाजवणे
huddle: दाटीवाटीने बसणे
hug: मिठी मारणे
hunt: शिकार करणे
hurt-injure: दुखावणे
identify: ओळखणे
ignore: दुर्लक्ष करणे
include: समावेश असणे
influence-verb: प्रभाव टाकणे
inherit: वारशाने मिळणे
insist: आग्रह धरणे
inspire: प्रेरणा देणे
interrupt: मध्ये बोलणे
interview-verb: मुलाखत घेणे
invite: बोलावणे
iron-verb: इस्त्री करणे
itch: खाजणे
keep: ठेवणे
keep-store: ठेवणे
kiss: चुंबन घेणे
knit: विणणे
know: माहीत असणे
know-person: ओळखणे
lack: उणीव असणे
lament: शोक करणे
land-verb: उतरणे
last-verb: चालणे
laugh: हसणे
lead-to: कारणीभूत होणे
learn: शिकणे
leave: निघणे
leave-behind: ठेवणे
leave-in-state: करून सोडणे
lend: उसने देणे
let: करू देणे
lie: पडून असणे
like: आवडणे
listen: ऐकणे
live: राहणे
lock: कुलूप लावणे
look: बघणे
look-for: शोधणे
look-seem: दिसणे
lose: हरवणे
lose-game: हरणे
love: खूप आवडणे
maintain: देखभाल करणे
make: बनवणे
manage: जमणे
march-verb: कूच करणे
may: शकणे
may-allowed: परवानगी असणे
mean: अर्थ असणे
measure: मोजणे
mediate: मध्यस्थी करणे
meet: भेटणे
meet-satisfy: पूर्ण करणे
melt: वितळणे
mention: उल्लेख करणे
misplace: भलतीकडे ठेवणे
miss: चुकणे
miss-event: हुकणे
misunderstand: चुकीचा अर्थ घेणे
move: हलणे
multiply: दुणावणे
must: करावे लागणे
must-deduction: असणार
need: हवा असणे
neglect: दुर्लक्ष करणे
nod: मान डोलावणे
notice: लक्षात येणे
obey: पाळणे
offend: दुखावणे
offer: देऊ करणे
open: उघडणे
order: मागवणे
outweigh: वरचढ ठरणे
overestimate: जास्तच महत्त्व देणे
oversee: देखरेख करणे
own-verb: मालक असणे
pack: भरणे
paint: रंगवणे
pass: जवळून जाणे
pass-exam: पास होणे
pay: पैसे भरणे
peel: सोलणे
perch: बसणे
pin-verb: टाचणीने लावणे
plan-verb: बेत करणे
play: खेळणे
play-music: वाजवणे
plummet: कोसळणे
plunge: सूर मारणे
portray: चित्रित करणे
postpone: पुढे ढकलणे
pounce: झडप घालणे
pound-beat: धडधडणे
practice-verb: सराव करणे
praise: कौतुक करणे
prefer: पसंत करणे
prepare: तयार करणे
press: दाबणे
print: छापणे
prolong: वाढवणे
promise: वचन देणे
pronounce: उच्चारणे
protect: संरक्षण करणे
prove: सिद्ध करणे
provoke: भडकवणे
publish: प्रकाशित करणे
pull: ओढणे
push: ढकलणे
put: ठेवणे
rain-verb: पाऊस पडणे
raise: वाढवणे
raise-question: उपस्थित करणे
reach: पोहोचणे
read: वाचणे
realize: लक्षात येणे
reassure: धीर देणे
rebuild: पुन्हा बांधणे
rebuke: खडसावणे
receive: मिळणे
recognize: ओळखणे
recommend: शिफारस करणे
reduce: कमी करणे
refund-verb: परत करणे
refuse: नकार देणे
register: नोंदणी करणे
regret: खेद वाटणे
reject: नाकारणे
relax: निवांत वाटणे
rely: अवलंबून असणे
remain: राहणे
remember: आठवणे
reminisce: आठवणी काढणे
remove: काढून टाकणे
renew: नूतनीकरण करणे
renovate: नूतनीकरण करणे
rent-verb: भाड्याने घेणे
repair: दुरुस्त करणे
repay: फेडणे
reply: उत्तर देणे
report-verb: बातमी देणे
require: आवश्यक असणे
rescue: वाचवणे
resent: राग धरणे
resign: राजीनामा देणे
respect-verb: आदर करणे
respond: उत्तर देणे
return: परत येणे
revise: सुधारणे
ring-verb: वाजणे
rise: वाढणे
rub: चोळणे
ruin: खराब करणे
rumble: धडधडणे
run: धावणे
run-away: पळून जाणे
rush-in: घाईघाईने शिरणे
rustle: सळसळणे
sacrifice-verb: त्याग करणे
sail: जलप्रवास करणे
save: वाचवणे
save-economize: वाचवणे
save-money: साठवणे
say: म्हणणे
scrutinize: बारकाईने तपासणे
search: शोधणे
search-through: धुंडाळणे
see: पाहणे
seem: वाटणे
sell: विकणे
send: पाठवणे
serve: वाढणे
set-clock: लावणे
share: वाटून घेणे
shave: दाढी करणे
shimmer: चमचमणे
should: करायला हवं
shout: ओरडणे
show: दाखवणे
shrink: घटणे
sigh: उसासा टाकणे
sign: सही करणे
sing: गाणे
singe: होरपळणे
sink-verb: बुडणे
sit: बसणे
sit-down: खाली बसणे
skew: दूषित करणे
sleep: झोपणे
smell: वास येणे
smile: हसणे
snore: घोरणे
solve: सोडवणे
sound-verb: वाटणे
speak: बोलणे
speculate: तर्क करणे
spend: खर्च करणे
spend-time: घालवणे
sprout: रुजणे
squander: उधळणे
stand: उभा राहणे
stand-up: उभा राहणे
stare: एकटक पाहणे
start: सुरू होणे
stay: राहणे
steal: चोरणे
step-verb: पाय देणे
stipulate: नमूद करणे
stir: ढवळणे
stop: थांबणे
stop-doing: बंद करणे
study: शिकणे
submit: सादर करणे
subsidize: अनुदान देणे
substantiate: पुष्टी देणे
succeed: यशस्वी होणे
succumb: बळी पडणे
suffer: त्रास होणे
suffice: पुरणे
suggest: सुचवणे
support: आधार देणे
survive: जगणे
suspect: संशय असणे
swap: अदलाबदल करणे
sweep: झाडणे
swim: पोहणे
take: घेणे
take-medicine: घेणे
take-out: बाहेर काढणे
take-part: भाग घेणे
take-somewhere: नेणे
take-time: वेळ लागणे
take-transport: वाहनाने जाणे
talk: बोलणे
taste-verb: चाखणे
teach: शिकवणे
teem: गजबजणे
tell: सांगणे
tell-instruct: सांगणे
tend: कल असणे
test-verb: पडताळणे
thank: आभार मानणे
think: वाटणे
throw: फेकणे
tidy-verb: आवरणे
tie: बांधणे
touch: स्पर्श करणे
translate: भाषांतर करणे
travel: प्रवास करणे
treat-medically: उपचार करणे
trust: विश्वास ठेवणे
try: प्रयत्न करणे
try-on: घालून पाहणे
turn: वळणे
turn-back: मागे फिरणे
turn-off: बंद करणे
turn-out: ठरणे
underestimate: कमी लेखणे
understand: समजणे
unpack: रिकामा करणे
unplug: प्लग काढणे
unravel: उलगडणे
update: अपडेट करणे
use: वापरणे
value-verb: मोल वाटणे
vanish: गायब होणे
vindicate: योग्य ठरवणे
visit: भेट देणे
wait: वाट पाहणे
wake-up: उठणे
walk: चालणे
want: हवा असणे
warn: सावध करणे
wash: धुणे
waste: वाया घालवणे
watch: पाहणे
weaken: कमकुवत करणे
wear: घालणे
whisper: कुजबुजणे
win: जिंकणे
wish: इच्छा असणे
withdraw: माघार घेणे
wonder: प्रश्न पडणे
work: काम करणे
work-function: चालणे
worry: काळजी करणे
worry-someone: काळजीत टाकणे
write: लिहिणे
yawn: जांभई देणे
ability: क्षमता
accident: अपघात
accountant: लेखापाल
accuracy: अचूकता
address: पत्ता
admirer: चाहता
advantage: फायदा
advertising: जाहिरात
advice: सल्ला
afternoon: दुपार
agility: चपळाई
agreement: करार
airline: विमान कंपनी
airport: विमानतळ
alarm-clock: गजराचं घड्याळ
amateur: हौशी
amazement: आश्चर्य
amount: प्रमाण
animal: प्राणी
ankle: घोटा
annex: जोडइमारत
anniversary: वर्धापनदिन
anonymity: निनावीपणा
answer-noun: उत्तर
anthology: संकलन
anthropology: मानववंशशास्त्र
apartment: फ्लॅट
apology: माफीनामा
applause: टाळ्या
apple: सफरचंद
appliance: उपकरण
applicant: अर्जदार
application: अर्ज
appointment: अपॉइंटमेंट
apprentice: शिकाऊ मदतनीस
apprenticeship: उमेदवारी
april: एप्रिल
aptitude: गती
architect: आर्किटेक्ट
architecture: वास्तुकला
area: भाग
argument-quarrel: भांडण
armchair: आरामखुर्ची
army: फौज
article: लेख
artifact: पुरावस्तू
artist: चित्रकार
assistant: सहायक
attention: लक्ष
audience: प्रेक्षक
authenticity: अस्सलपणा
author: लेखक
back-body: पाठ
backpack: सॅक
backup: बॅकअप
bag: बॅग
baker: बेकरीवाला
bakery: बेकरी
balcony: बाल्कनी
bank: बँक
banker: बँकर
basement: तळघर
basket: टोपली
bathroom: बाथरूम
beach: समुद्रकिनारा
beard: दाढी
bed: पलंग
bedroom: बेडरूम
bee: मधमाशी
beginner: नवशिका
beginning: सुरुवात
behavior: वागणूक
bell: घंटा
belongings: सामान
bench: बाक
beneficiary: लाभार्थी
bestseller: बेस्टसेलर
bicycle: सायकल
bill: बिल
biodiversity: जैवविविधता
biology: जीवशास्त्र
birthday: वाढदिवस
blanket: ब्लँकेट
blister: फोड
boat: बोट
body: शरीर
bone: हाड
book: पुस्तक
booking: बुकिंग
border: सीमा
boss: बॉस
bottle: बाटली
bottom: तळ
bouquet: गुच्छ
bowl: वाटी
box: डबा
bracelet: ब्रेसलेट
branch: फांदी
bread: ब्रेड
breakfast: नाश्ता
brevity: थोडक्यात सांगणं
bribe: लाच
bridge: पूल
brochure: माहितीपत्रक
budget: अंदाजपत्रक
building: इमारत
burglar: चोर
bus: बस
butter: लोणी
button: बटण
buyer: खरेदीदार
cabbage: कोबी
cable: केबल
cafe: कॅफे
cake: केक
calamity: आपत्ती
calculation: हिशोब
campaign: मोहीम
candidate: उमेदवार
candle: मेणबत्ती
canoe: होडी
car: गाडी
carpenter: सुतार
carrot: गाजर
case: प्रसंग
castle: किल्ला
cat: मांजर
cave: गुहा
ceiling: छत
celebrity: सेलिब्रिटी
cellar: तळघर
cello: चेलो
century: शतक
chair: खुर्ची
change-noun: बदल
chapter: प्रकरण
character-story: पात्र
cheese: चीज
cherry: चेरी
chess: बुद्धिबळ
child: मूल
chimney: धुराडं
chocolate: चॉकलेट
circle: वर्तुळ
claim-noun: दावा
classroom: वर्ग
client: ग्राहक
climate: हवामान
clinic: दवाखाना
clock: घड्याळ
closet: कपाट
closing-time: बंद होण्याची वेळ
coal: कोळसा
coast: किनारा
coat: कोट
coffee: कॉफी
cold-noun: थंडी
collaboration: सहकार्य
collapse-noun: दिवाळखोरी
colleague: सहकारी
collection: संग्रह
color: रंग
commodity: विक्रीची वस्तू
communication: संपर्क
community: समाज
companionship: सहवास
company: कंपनी
compensation: नुकसानभरपाई
competition: स्पर्धा
complaint: तक्रार
concern: विचार
concert: मैफल
conductor: संगीत संचालक
conference: परिषद
conference-room: बैठकीची खोली
confidence: आत्मविश्वास
conjecture: तर्कवितर्क
consternation: घाबरगुंडी
constraint: मर्यादा
consultation: सल्लामसलत
contest: स्पर्धा
contract: करार
contractor: कंत्राटदार
cook-noun: स्वयंपाकी
cookie: बिस्किट
cooking: स्वयंपाक
copy: प्रत
copy-imitation: नक्कल
corner: कोपरा
corporation: मोठी कंपनी
correlation: सहसंबंध
cost-noun: खर्च
cottage: बंगली
counsel: सल्ला
country: देश
countryside: खेडं
course-direction: दिशा
criterion: निकष
critic: समीक्षक
criticism: टीका
crowd: गर्दी
crumb: चुरा
cup: कप
curator: अभिरक्षक
current-water: प्रवाह
curtain: पडदा
customer: ग्राहक
cyclist: सायकलस्वार
damage: नुकसान
data: डेटा
date: तारीख
daughter: मुलगी
dawn: पहाट
day: दिवस
daytime: दिवस
debt: कर्ज
decade: दशक
deceit: कपट
decision: निर्णय
degree: प्रमाण
delay: उशीर
delivery: डिलिव्हरी
demolition: पाडकाम
dentist: डेंटिस्ट
deposit: अनामत रक्कम
derision: टिंगल
desert: वाळवंट
design: डिझाइन
desire: इच्छा
desk: टेबल
dessert: गोड पदार्थ
diagram: आकृती
difference: फरक
dinner: रात्रीचं जेवण
diploma: डिप्लोमा
director: संचालक
discount: सवलत
discovery: शोध
dishes: भांडी
dismay: हताशा
dispute: वाद
doctor: डॉक्टर
document: दस्तऐवज
dog: कुत्रा
doll: बाहुली
door: दार
doubt-noun: शंका
draft: मसुदा
drawback: तोटा
drawing: चित्र
dress: ड्रेस
driver: चालक
drought: दुष्काळ
drudgery: रगाडा
duty: कर्तव्य
eagle: गरुड
ear: कान
economy: अर्थव्यवस्था
editor: संपादक
egg: अंडं
electricity: वीज
elephant: हत्ती
elevator: लिफ्ट
embassy: दूतावास
employee: कर्मचारी
employer: मालक
end: टोक
ending: शेवट
energy: ऊर्जा
engine: इंजिन
engineer: इंजिनिअर
english: इंग्रजी
entrance: प्रवेशद्वार
envelope: लिफाफा
environment: पर्यावरण
equipment: उपकरणं
evening: संध्याकाळ
evidence: पुरावा
exam: परीक्षा
exhibition: प्रदर्शन
experience: अनुभव
experiment: प्रयोग
expert: तज्ज्ञ
explanation: स्पष्टीकरण
explosion: स्फोट
extent: प्रमाण
extinction: नामशेष होणे
eye: डोळा
fabric: कापड
face: चेहरा
fact: वस्तुस्थिती
factory: कारखाना
fame: प्रसिद्धी
family: कुटुंब
farm: शेत
father: वडील
fatigue: थकवा
fear: भीती
fence: कुंपण
ferry: फेरीबोट
festival: महोत्सव
fever: ताप
field: शेत
figure-number: आकडा
figure-person: आकृती
final-match: अंतिम सामना
finger: बोट
fire-blaze: आग
firefighter: अग्निशमन जवान
fireplace: शेकोटी
fish: मासा
flattery: खुशामत
flavor: चव
flaw: दोष
flight: उड्डाण
flood: पूर
flower: फूल
flute: बासरी
fog: धुकं
food: अन्न
food-additive: खाद्यपूरक घटक
foot: पाय
forecast: हवामानाचा अंदाज
fossil: जीवाश्म
fountain: कारंजं
friday: शुक्रवार
fridge: फ्रिज
friend: मित्र
friendship: मैत्री
fruit: फळ
frustration: वैताग
frying-pan: तवा
furniture: फर्निचर
future: भविष्य
gale: सोसाट्याचा वारा
gallery: कलादालन
garage: गॅरेज
garden: बाग
gardener: माळी
garlic: लसूण
gate: फाटक
gem: रत्न
genius: प्रतिभावंत
gift: भेटवस्तू
glasses: चष्मा
glove: हातमोजा
goalkeeper: गोलरक्षक
goods: माल
goose: हंस
gourmet: खवय्या
graduation: पदवी
grass: गवत
grievance: नाराजी
guest: पाहुणा
guidebook: गाइडबुक
guitar: गिटार
gym: जिम
habit: सवय
hand: हात
happiness: सुख
harbor: बंदर
hat: टोपी
head: डोकं
headline: मथळा
heart: हृदय
heating: हीटिंग
hedge: झुडपांचं कुंपण
helicopter: हेलिकॉप्टर
helmet: हेल्मेट
help-noun: मदत
hero: नायक
hero-brave: वीर
heroine: नायिका
highway: महामार्ग
hill: टेकडी
holiday: सुट्टी
home: घर
honey: मध
hospital: हॉस्पिटल
hostel: हॉस्टेल
hotel: हॉटेल
hour: तास
house: घर
hunger: भूक
husband: नवरा
hypothesis: गृहीतक
ice: बर्फ
ice-cream: आइस्क्रीम
idea: कल्पना
idiosyncrasy: लकब
illness: आजार
income: उत्पन्न
infection: संसर्ग
ingredient: साहित्य
inheritance: वडिलोपार्जित संपत्ती
injustice: अन्याय
insect: कीटक
inside: आतला भाग
inspection: तपासणी
instrument: वाद्य
insurance: विमा
intention: इरादा
interest-money: व्याज
intermediary: मध्यस्थ
intuition: अंतःप्रेरणा
investigation: चौकशी
investor: गुंतवणूकदार
invoice: बिल
iron: लोखंड
island: बेट
itinerary: प्रवासमार्ग
jacket: जॅकेट
jam: जॅम
jargon: परिभाषा
jazz: जॅझ
job: नोकरी
job-interview: मुलाखत
journalism: पत्रकारिता
journalist: पत्रकार
journey: प्रवास
joy: आनंद
judge-contest: परीक्षक
judgment: विवेक
juice: ज्यूस
key: किल्ली
kind: प्रकार
kitchen: स्वयंपाकघर
kitten: मांजरीचं पिल्लू
knack: हातोटी
knife: सुरी
laboratory: प्रयोगशाळा
lack-noun: अभाव
ladder: शिडी
lake: तलाव
landlady: घरमालकीण
landlord: घरमालक
language: भाषा
lap: मांडी
laptop: लॅपटॉप
lawyer: वकील
leak-noun: गळती
lease: भाडेकरार
lecture: व्याख्यान
lesson: धडा
letter: पत्र
lettuce: लेट्यूस
library: ग्रंथालय
life: आयुष्य
light: प्रकाश
light-lamp: दिवा
lighting: प्रकाशव्यवस्था
likelihood: शक्यता
list: यादी
loan: कर्ज
logo: लोगो
loss: हानी
luck: नशीब
luggage: सामान
malfunction: बिघाड
malice: आकस
man: माणूस
manager: मॅनेजर
manufacturer: उत्पादक
manuscript: हस्तलिखित
map: नकाशा
marathon: मॅरेथॉन
mark: डाग
market: बाजार
marriage: संसार
masterpiece: उत्कृष्ट कलाकृती
material: साहित्य
matter: बाब
meadow: कुरण
meal: जेवण
meaning: अर्थ
meat: मांस
mechanic: मेकॅनिक
mechanism: यंत्रणा
medal: पदक
medication: औषध
medicine: औषध
meeting: बैठक
melody: धून
memory: स्मरणशक्ती
memory-recollection: आठवण
menu: मेन्यू
merger: विलीनीकरण
merit: तथ्य
message: संदेश
method: पद्धत
methodology: कार्यपद्धती
microscope: सूक्ष्मदर्शक
middle: मधला भाग
midnight: मध्यरात्र
milk: दूध
mill: गिरणी
millionaire: करोडपती
mind: मन
minute: मिनिट
mirror: आरसा
mistake: चूक
misunderstanding: गैरसमज
mixture: मिश्रण
model-original: मूळ व्यक्ती
moment: क्षण
monday: सोमवार
money: पैसे
month: महिना
moonlight: चांदणं
morning: सकाळ
mother: आई
motorcycle: मोटारसायकल
mountain: डोंगर
mountaineer: गिर्यारोहक
mouse: उंदीर
mouth: तोंड
movie: चित्रपट
museum: संग्रहालय
mushroom: मशरूम
music: संगीत
musical-instrument: वाद्य
mystery: रहस्य
name: नाव
nap: डुलकी
necessity: गरज
necklace: हार
neighbor: शेजारी
neighborhood: परिसर
news: बातमी
newspaper: वर्तमानपत्र
night: रात्र
noise: आवाज
noon: दुपार
north: उत्तर
nose: नाक
nostalgia: हुरहुर
note: चिठ्ठी
novel: कादंबरी
number: नंबर
nurse: नर्स
object: वस्तू
obligation: जबाबदारी
ocean: महासागर
offer-noun: ऑफर
office: ऑफिस
old-age: म्हातारपण
older-brother: मोठा भाऊ
olive: ऑलिव्ह
onion: कांदा
opinion: मत
optimist: आशावादी
option: पर्याय
orchard: फळबाग
orchestra: वाद्यवृंद
origin: उगम
outcome: परिणाम
outset: सुरुवात
outside: बाहेरचा भाग
owl: घुबड
package: पार्सल
page: पान
pain: दुखणं
painting: चित्र
pan: तवा
pancake: पॅनकेक
panorama: विहंगम दृश्य
parasite: परजीवी
parent: आईवडील
park: उद्यान
parrot: पोपट
part: भाग
participant: सहभागी
party: पार्टी
party-contract: पक्ष
passenger: प्रवासी
passport: पासपोर्ट
past-noun: भूतकाळ
pasta: पास्ता
path: वाट
patience: संयम
patient: रुग्ण
payment: पेमेंट
peach: पीच
peanut: शेंगदाणा
pear: नासपती
peasant: शेतकरी
pedestrian: पादचारी
pencil: पेन्सिल
peninsula: द्वीपकल्प
pension: पेन्शन
people: लोक
person: व्यक्ती
pessimist: निराशावादी
pharmacy: औषधांचं दुकान
philanthropist: दानशूर व्यक्ती
phone: फोन
photo: फोटो
piano: पियानो
picnic: सहल
pie: पाई
piece: तुकडा
pigeon: कबूतर
pill: गोळी
pine-tree: पाइनचं झाड
pineapple: अननस
pizza: पिझ्झा
place: जागा
plan: योजना
plane: विमान
planet: ग्रह
plant: रोप
plastic: प्लास्टिक
plate: ताटली
platform: फलाट
plumber: प्लंबर
plumbing: नळकाम
population: लोकसंख्या
porch: ओसरी
portrait: व्यक्तिचित्र
possibility: शक्यता
postcard: पोस्टकार्ड
posterity: भावी पिढ्या
pot: पातेलं
potato: बटाटा
precision: अचूकता
preconception: पूर्वग्रह
predecessor: आधीचा अधिकारी
presentation: सादरीकरण
price: किंमत
printer: प्रिंटर
prize: बक्षीस
problem: अडचण
procedure: प्रक्रिया
profession: पेशा
professional-noun: व्यावसायिक
professor: प्राध्यापक
profit: नफा
profitability: नफाक्षमता
progress: प्रगती
project: प्रकल्प
proof: पुरावा
proposal: प्रस्ताव
proposition: प्रस्ताव
publisher: प्रकाशक
pumpkin: भोपळा
puppy: कुत्र्याचं पिल्लू
purpose: हेतू
qualm: धाकधूक
queen: राणी
question: प्रश्न
radiator: रेडिएटर
rain: पाऊस
rainbow: इंद्रधनुष्य
raincoat: रेनकोट
reader: वाचक
reason: कारण
reassurance: दिलासा
receipt: पावती
recipe: पाककृती
recluse: एकलकोंडा
reconciliation: समेट
refrigerator: फ्रिज
refund: परतावा
region: प्रदेश
remark: शेरा
remorse: पश्चात्ताप
removal: उच्चाटन
rent-noun: भाडं
repair-noun: दुरुस्ती
report: अहवाल
reproach: ठपका
requirement: गरज
research: संशोधन
researcher: संशोधक
resemblance: साम्य
reservation: आरक्षण
resident: रहिवासी
resilience: कणखरपणा
resource: संसाधन
restaurant: रेस्टॉरंट
restoration: जीर्णोद्धार
restroom: स्वच्छतागृह
result: निकाल
rice: भात
rift: दुरावा
right-entitlement: हक्क
ring: अंगठी
risk: धोका
river: नदी
road: रस्ता
rock: दगड
room: खोली
roommate: रूममेट
route: मार्ग
routine: दिनक्रम
rug: गालिचा
rule: नियम
rumor: अफवा
runner: धावपटू
sacrifice: त्याग
safety: सुरक्षा
sailor: खलाशी
salad: सॅलड
salary: पगार
sale: विक्री
salt: मीठ
sample: नमुना
sandal: चप्पल
sandwich: सँडविच
sarcasm: उपरोध
saturday: शनिवार
sauce: सॉस
savings: बचत
scarf: स्कार्फ
schedule: वेळापत्रक
scholarship: शिष्यवृत्ती
school: शाळा
science: विज्ञान
scientist: शास्त्रज्ञ
scooter: स्कूटर
screenplay: पटकथा
seat: सीट
second-time: सेकंद
seed: बी
seedling: रोपटं
seller: विक्रेता
seminar: चर्चासत्र
sequel: पुढचा भाग
service-transport: सेवा
setback: अडथळा
shame: लाज
share-stock: शेअर
shelf: फळी
shift: शिफ्ट
ship: जहाज
shirt: शर्ट
shoe: बूट
shoelace: बुटाची लेस
shower: शॉवर
side: बाजू
side-effect: दुष्परिणाम
silence: शांतता
silhouette: छायाकृती
simplicity: साधेपणा
situation: परिस्थिती
sketch: रेखाटन
sketchbook: स्केचबुक
sleep-noun: झोप
slice: काप
smell-noun: वास
smile-noun: स्मित
snail: गोगलगाय
snowstorm: हिमवादळ
soap: साबण
soccer: फुटबॉल
sofa: सोफा
soil: माती
solitude: एकांत
solution: उपाय
son: मुलगा
song: गाणं
sorrow: दुःख
soul: आत्मा
soup: सूप
south: दक्षिण
souvenir: आठवणीची वस्तू
species: प्रजाती
specimen: नमुना
speech: भाषण
spelling: शुद्धलेखन
spice: मसाला
spider: कोळी
spontaneity: उत्स्फूर्तता
spoon: चमचा
spoonful: चमचाभर
spring: वसंत ऋतू
stain: डाग
staircase: जिना
stairs: जिना
stamina: दमसास
star: तारा
state: स्थिती
station: स्टेशन
steel: पोलाद
stew: रस्सा
stomachache: पोटदुखी
store: दुकान
storm: वादळ
story: गोष्ट
stove: शेगडी
stranger: परका
street: रस्ता
strength: ताकद
stress: ताण
strong-point: बलस्थान
student: विद्यार्थी
studio: स्टुडिओ
study-noun: अभ्यास
subordinate: हाताखालचा
subsidy: अनुदान
subtitle: उपशीर्षक
suburb: उपनगर
success: यश
sugar: साखर
suit: सूट
suitcase: सुटकेस
summer: उन्हाळा
summit: शिखर
sunday: रविवार
sunrise: सूर्योदय
sunset: सूर्यास्त
supplier: पुरवठादार
suspension: स्थगिती
sweater: स्वेटर
synopsis: सारांश
table: टेबल
tactic: डावपेच
talent: प्रतिभा
task: काम
taxi: टॅक्सी
tea: चहा
teacher: शिक्षक
tear: अश्रू
technical-drawing: आराखडा
telescope: दुर्बीण
temptation: मोह
tenacity: चिकाटी
tenant: भाडेकरू
tennis: टेनिस
terms: अटी
terrace: गच्ची
terrain: भूप्रदेश
theater: नाट्यगृह
theory: सिद्धांत
thermometer: थर्मामीटर
thesis: प्रबंध
thief: चोर
thing: गोष्ट
thirst: तहान
ticket: तिकीट
tide: भरती
time: वेळ
time-occasion: वेळा
times-period: काळ
timidity: लाजाळूपणा
tomato: टोमॅटो
tone: सूर
top: माथा
tourist: पर्यटक
towel: टॉवेल
town: शहर
traffic: रहदारी
traffic-light: सिग्नल
train: ट्रेन
tram: ट्राम
traveler: प्रवासी
tree: झाड
trifle: क्षुल्लक गोष्ट
trip: प्रवास
truck: ट्रक
trust-noun: विश्वास
truth: सत्य
tuesday: मंगळवार
tulip: ट्यूलिप
tunnel: बोगदा
umbrella: छत्री
university: विद्यापीठ
use-benefit: उपयोग
vaccine: लस
valley: दरी
value: मूल्य
van: व्हॅन
vase: फुलदाणी
vegetable: भाजी
vegetation: झाडोरा
ventilation: खेळती हवा
verge: उंबरठा
vicinity: आसपास
village: गाव
villager: गावकरी
vinegar: व्हिनेगर
violet: व्हायोलेट
violin: व्हायोलिन
virtuoso: उस्ताद
visa: व्हिसा
visit-noun: भेट
visitor: अभ्यागत
voice: आवाज
volcano: ज्वालामुखी
volunteer: स्वयंसेवक
wage: वेतन
wait-noun: प्रतीक्षा
waiter: वेटर
walk-noun: फेरफटका
wallet: पाकीट
warning: इशारा
washing-machine: वॉशिंग मशीन
watch-noun: घड्याळ
water: पाणी
waterfall: धबधबा
waterfront: किनारा
wave: लाट
way: रीत
way-route: रस्ता
website: वेबसाइट
wedding: लग्न
wedding-dress: नवरीचा पोशाख
weed: तण
week: आठवडा
whale: देवमासा
wheat: गहू
wife: बायको
wildflower: रानफूल
wind: वारा
window: खिडकी
winner: विजेता
winter: हिवाळा
woman: बाई
wood: लाकूड
word: शब्द
work-noun: काम
worker: कामगार
workshop: कार्यशाळा
world: जग
wound: जखम
wrist: मनगट
writer: लेखक
yacht: यॉट
year: वर्ष
yoga: योगासनं
younger-sister: धाकटी बहीण
youth: तरुणपण
zoology: प्राणिशास्त्र
able: समर्थ
absurd: निरर्थक
accustomed: सरावलेला
additional: अतिरिक्त
affordable: परवडणारा
afraid: भ्यालेला
aghast: सुन्न
allergic: ॲलर्जी असलेला
alone: एकटा
ancient: प्राचीन
annual: वार्षिक
antique: पुरातन
apprehensive: धास्तावलेला
arduous: खडतर
asleep: झोपलेला
astonished: थक्क
austere: साधासुधा
averse: प्रतिकूल
bad: वाईट
beautiful: सुंदर
big: मोठा
black: काळा
blue: निळा
brave: धाडसी
bright: उजळलेला
brown: तपकिरी
bureaucratic: लालफितीचा
busy: व्यग्र
callous: निष्ठुर
candid: परखड
certain: खात्री असलेला
cheap: स्वस्त
chilly: गार
clean: स्वच्छ
clear: स्पष्ट
close-adj: जवळचा
closed: बंद
coastal: किनाऱ्यावरचा
cognitive: बौद्धिक
cold: थंड
comfortable: आरामदायक
conciliatory: सामोपचाराचा
conscientious: प्रामाणिक
contemporary: समकालीन
contractual: करारातील
convenient: सोयीचा
convinced: खात्री पटलेला
correct: बरोबर
counterproductive: मारक
cozy: आरामशीर
credible: विश्वासार्ह
crowded: गर्दीचा
curious: उत्सुक
cynical: संशयी
daily: रोजचा
dangerous: धोकादायक
daunting: बिकट
dear: प्रिय
delicious: चविष्ट
delighted: आनंदित
demanding: काटेकोर
dense: दाट
derelict: मोडकळीस आलेला
detailed: तपशीलवार
detrimental: हानिकारक
different: वेगळा
difficult: कठीण
disparaging: तुच्छतादर्शक
distant: दूरचा
dry: कोरडा
durable: टिकाऊ
easy: सोपा
eccentric: विक्षिप्त
elaborate: साग्रसंगीत
elated: हरखलेला
elderly: वृद्ध
elegant: रुबाबदार
embarrassed: ओशाळलेला
eminent: नामवंत
empty: रिकामा
energetic: उत्साही
enormous: भलामोठा
entitled: हक्कदार
ephemeral: क्षणभंगुर
ethical: नैतिक
exhausted: दमलेला
exhausting: थकवणारा
expensive: महाग
experienced: अनुभवी
extra: जादा
fake: नकली
familiar: ओळखीचा
famous: प्रसिद्ध
fascinating: विलक्षण
faulty: सदोष
favorite: आवडता
ferocious: हिंस्र
financial: आर्थिक
fine-acceptable: चालेल
first: पहिला
fixed: ठरावीक
flexible: लवचीक
forgetful: विसराळू
forlorn: केविलवाणा
formal: औपचारिक
former-first: पहिला
formidable: जबरदस्त
free-of-charge: मोफत
fresh: ताजा
fried: तळलेला
full: भरलेला
furious: संतापलेला
future-adj: भावी
generous: उदार
gentle: हलका
genuine: खरा
glad: आनंदी
gloomy: उदास
good: चांगला
great-degree: मोठा
green: हिरवा
haphazard: विस्कळीत
happy: खूश
harmless: निरुपद्रवी
haughty: गर्विष्ठ
heavy: जड
heavy-intense: मुसळधार
helpful: उपयुक्त
heroic: पराक्रमी
high: उंच
horrible: भयंकर
hostile: वैरभावाचा
hot: गरम
huge: प्रचंड
human: मानवी
hungry: भुकेला
icy: बर्फासारखा गार
immense: अफाट
impeccable: निर्दोष
imperceptible: न जाणवणारा
impossible: अशक्य
independent: स्वतंत्र
indignant: चिडलेला
inexcusable: अक्षम्य
infallible: बिनचूक
ingenious: कल्पक
inscrutable: गूढ
insensitive: असंवेदनशील
insightful: मर्मग्राही
ironic: विरोधाभासी
isolated: संपर्क तुटलेला
knowledgeable: जाणकार
large: मोठा
last: शेवटचा
last-previous: मागचा
lasting: चिरस्थायी
late: उशीर झालेला
latter: दुसरा
lazy: आळशी
likely: संभाव्य
limitless: अमर्याद
local: स्थानिक
lonely: एकाकी
long: लांब
lost: वाट चुकलेला
loud: मोठ्या आवाजातला
low: कमी
ludicrous: हास्यास्पद
lyrical: काव्यमय
magnanimous: दिलदार
magnificent: अप्रतिम
main: मुख्य
married: विवाहित
meager: तुटपुंजा
medieval: मध्ययुगीन
melancholy: करुण
meteorological: हवामानविषयक
methodical: पद्धतशीर
meticulous: काटेकोर
mild: सौम्य
mistaken: चुकलेला
modern: आधुनिक
modest-small: बेताचा
monotonous: एकसुरी
monthly: मासिक
naive: भोळा
narrow: अरुंद
near-adj: जवळचा
necessary: आवश्यक
negligible: नगण्य
new: नवा
next: पुढचा
nice: छान
noisy: गोंगाटाचा
numb: बधिर
obliged: बंधनकारक
offended: दुखावलेला
old: जुना
only-adj: एकमेव
optimistic: आशावादी
opulent: शाही
orange-color: नारिंगी
ornate: नक्षीदार
outmoded: कालबाह्य
painstaking: कष्टाचा
paramount: सर्वोच्च
perceptive: चाणाक्ष
perfect: उत्तम
phenomenal: अभूतपूर्व
plain: साधा
plausible: पटण्यासारखा
pleasant: सुखद
poisonous: विषारी
popular: लोकप्रिय
possible: शक्य
precious: मौल्यवान
prestigious: प्रतिष्ठित
profound: गहन
prohibitive: आवाक्याबाहेरचा
prone: धोका असलेला
proud: अभिमान असलेला
public: सार्वजनिक
punctual: वक्तशीर
quiet: शांत
rare: दुर्मीळ
raw: कच्चा
ready: तयार
realistic: वास्तववादी
reasonable: वाजवी
red: लाल
refreshing: तजेला देणारा
regular: नियमित
reliable: विश्वासू
relieved: निश्चिंत
remarkable: उल्लेखनीय
resounding: दणदणीत
retired: निवृत्त
rickety: डुगडुगता
right-person: बरोबर
rural: ग्रामीण
safe: सुरक्षित
salty: खारट
same: तोच
sarcastic: खोचक
satisfied: समाधानी
scared: घाबरलेला
second: दुसरा
sedentary: बैठा
sensible: शहाणा
sentimental: भावनिक
serious: गंभीर
sharp: धारदार
short: छोटा
sick: आजारी
small: लहान
smooth: एकजीव
soft: मऊ
solar: सौर
sole: एकमेव
solitary: एकाकी
spacious: प्रशस्त
spare: जास्तीचा
special: खास
spicy: तिखट
spontaneous: उत्स्फूर्त
steep: चढणीचा
still-motionless: स्थिर
strange: विचित्र
stray: भटका
stressful: तणावपूर्ण
strict: कडक
stringent: कठोर
structural: बांधकामाचा
stuffy: कोंदट
suburban: उपनगरातला
superficial: उथळ
superfluous: अनावश्यक
surprised: चकित
tacit: मूक
tactful: समंजस
talented: प्रतिभावान
tall: उंच
technical: तांत्रिक
tedious: कंटाळवाणा
third: तिसरा
thoughtful: विचारी
timid: लाजाळू
tiny: चिमुकला
tired: थकलेला
touched: भारावलेला
tranquil: निवांत
treacherous: फसवा
true: खरा
unable: असमर्थ
unaware: अनभिज्ञ
uncanny: अद्भुत
unemployed: बेरोजगार
unequivocal: निःसंदिग्ध
unexpected: अनपेक्षित
unlikely: असंभाव्य
unnerving: अस्वस्थ करणारा
unusual: असामान्य
upset: नाराज
urban: शहरी
urgent: तातडीचा
useful: उपयोगी
useless: निरुपयोगी
warm: उबदार
wary: सावध
wealthy: श्रीमंत
well-paid: चांगल्या पगाराचा
white: पांढरा
whole: संपूर्ण
wild: जंगली
wise: सुज्ञ
wooden: लाकडी
worth: लायक
young: तरुण
abroad: परदेशात
admittedly: मान्य
again: पुन्हा
ahead: पुढे
all-the-more: अधिकच
almost: जवळजवळ
already: आधीच
always: नेहमी
anyway: नाहीतरी
at-first: सुरुवातीला
at-least: किमान
at-that-time: तेव्हा
away: दूर
back: परत
barely: जेमतेम
beforehand: आधी
bravely: धाडसाने
by-mistake: चुकून
calmly: शांतपणे
carefully: काळजीपूर्वक
clearly: स्पष्टपणे
completely: पूर्णपणे
confidently: आत्मविश्वासाने
constantly: सतत
correctly: बरोबर
desperately: काहीही करून
differently: वेगळ्या प्रकारे
diligently: इमानेइतबारे
earlier: आधी
early: लवकर
easily: सहज
enormously: प्रचंड
entirely: पूर्णपणे
eventually: शेवटी
ever: कधी
everywhere: सगळीकडे
exactly: अगदी
far: दूर
fiercely: निकराने
finally: अखेर
first-adv: सर्वात आधी
first-time: पहिल्यांदा
fluently: अस्खलितपणे
for-free: मोफत
formerly: पूर्वी
frankly: खरं सांगायचं तर
generally: सामान्यतः
generously: उदारपणे
gently: हलकेच
gladly: आनंदाने
happily: मजेत
hard-adv: कसून
hardly: जेमतेम
hardly-ironic: काही नव्हे
heavily: जोरात
here: इथे
high-adv: उंच
hysterically: पिसाटल्यासारखा
immediately: लगेच
in-detail: सविस्तर
in-person: प्रत्यक्ष
incidentally: जाता जाता
indefinitely: अनिश्चित काळासाठी
inside-adv: आत
instinctively: सहजप्रेरणेने
irrevocably: कायमचा
just: आत्ताच
last-night: काल रात्री
late-adv: उशिरा
later: नंतर
legally: कायदेशीरपणे
long-ago: केव्हाच
long-time: बराच काळ
loudly: मोठ्याने
necessarily: हमखास
nervously: घाबरत घाबरत
never: कधीच नाही
nevertheless: तरीही
normally: साधारणपणे
notoriously: कुप्रसिद्ध
now: आता
of-course: अर्थातच
often: बऱ्याचदा
on-reflection: पुन्हा विचार केल्यावर
on-time: वेळेवर
once: एकदा
once-formerly: एकेकाळी
one-day: एके दिवशी
online: ऑनलाइन
outdoors: उघड्यावर
outside-adv: बाहेर
overnight: एका रात्रीत
patiently: संयमाने
perhaps: कदाचित
precisely: ठीक
probably: बहुतेक
proudly: अभिमानाने
quickly: पटकन
quietly: हळूच
quite-possibly: बहुधा
rarely: क्वचितच
rather: बराचसा
really: खरंच
reluctantly: नाखुशीने
respectively: अनुक्रमे
right-direction: उजवीकडे
secretly: गुपचूप
seldom: क्वचितच
significantly: लक्षणीयरीत्या
silently: काही न बोलता
simply: फक्त
slightly: किंचित
slowly: सावकाश
smugly: आत्मसंतुष्टपणे
sometimes: कधीकधी
somewhat: काहीसा
soon: लवकरच
still: अजूनही
substantially: मोठ्या प्रमाणात
suddenly: अचानक
sufficiently: पुरेसा
surreptitiously: चोरून
terribly: भयंकर
there: तिथे
today: आज
together: एकत्र
tomorrow: उद्या
tonight: आज रात्री
twice: दोनदा
unfortunately: दुर्दैवाने
unusually: जरा जास्तच
upstairs: वरच्या मजल्यावर
usually: सहसा
warmly: मनापासून
well: चांगलं
wholly: संपूर्णपणे
wistfully: आशाळभूतपणे
yesterday: काल
yet: अजून
