mia: मिया
ms-novak: नोवाक मैडम
nina: नीना
sara: सारा
leo: लियो
mr-silva: सिल्वा जी
omar: उमर
tom: टॉम
cairo: काहिरा
canada: कनाडा
india: भारत
paris: पेरिस
tokyo: टोक्यो
a-few: कुछ
a-little: थोड़ा
about: के बारे में
about-to: वाला
across: के पार
after: के बाद
against: के खिलाफ़
ago: पहले
all: सब
along: के साथ-साथ
also: भी
although: हालाँकि
among: के बीच
and: और
any: कोई
anyone: कोई
anything: कुछ भी
anything-but: बिल्कुल नहीं
around: के चारों ओर
as: जैसा
as-if: मानो
as-long-as: बशर्ते
as-soon-as: जैसे ही
at: पर
because: क्योंकि
because-of: की वजह से
before: से पहले
behind: के पीछे
between: के बीच
both: दोनों
but: लेकिन
but-rather: बल्कि
by: से
congratulations: बधाई हो
despite: के बावजूद
down: नीचे
during: के दौरान
each-other: एक-दूसरे
eight: आठ
either: या तो
enough: काफ़ी
even: भी
even-if: भले ही
every: हर
everyone: सब
everything: सब कुछ
excuse-me: सुनिए
far-from: तो दूर
few: कम
five: पाँच
for: के लिए
for-duration: तक
forty: चालीस
four: चार
from: से
he: वह
her: उसका
his: उसका
how: कैसे
how-long: कितना समय
how-many: कितने
how-much: कितना
however: मगर
i: मैं
if: अगर
in: में
in-accordance-with: के अनुसार
in-case: कहीं
in-front: सामने
in-terms-of: के लिहाज़ से
in-view-of: के मद्देनज़र
instead-of: के बजाय
into: में
it: वह
its: उसका
judging-by: को देखते हुए
just-as: जैसे
least: सबसे कम
less: कम
let-alone: तो दूर
like-similar: की तरह
little-amount: कम
many: बहुत सारे
million: दस लाख
more: ज़्यादा
most: सबसे
much: बहुत
my: मेरा
near: के पास
neither: न तो
next-to: के पास
nine: नौ
no: नहीं
no-matter: चाहे
no-sooner: ज्यों ही
nobody: कोई नहीं
none: नहीं
nor: न ही
not: नहीं
nothing: कुछ नहीं
oclock: बजे
of: का
on: पर
on-condition-that: इस शर्त पर
one: एक
one-general: इंसान
only: सिर्फ़
or: या
other: दूसरा
otherwise: वरना
our: हमारा
out: बाहर
outside-of: के बाहर
over: के ऊपर
owing-to: के कारण
own: अपना
please: कृपया
plenty: ढेर सारा
provided-that: बशर्ते
self: खुद
several: कई
she: वह
since: से
six: छह
so: इसलिए
so-degree: इतना
so-that: ताकि
some: कुछ
someone: कोई
something: कुछ
sorry: माफ़ कीजिए
such: ऐसा
ten: दस
than: से
thank-you: धन्यवाद
that: वह
that-clause: कि
their: उनका
then: फिर
they: वे
thirty: तीस
this: यह
three: तीन
through: से होकर
throughout: के दौरान
thus: वैसे ही
to: को
too: बहुत ज़्यादा
toward: की ओर
twelve: बारह
twenty: बीस
two: दो
under: के नीचे
unless: जब तक नहीं
until: जब तक
up: ऊपर
very: बहुत
we: हम
what: क्या
whatever: जो भी
when: कब
when-link: जब
where: कहाँ
where-from: कहाँ से
where-link: जहाँ
where-to: किधर
whereas: जबकि
wherever: जहाँ भी
whether: या नहीं
which: कौन-सा
whichever: जो भी
while: जब
who: कौन
whoever: जो भी
whose: किसका
whose-link: जिसका
why: क्यों
with: के साथ
with-all-due-respect: गुस्ताखी माफ़
with-regard-to: के संबंध में
within: के भीतर
without: के बिना
yes: हाँ
you: तुम
you-plural: तुम लोग
your: तुम्हारा
abhor: नफ़रत करना
accept: स्वीकार करना
accrue: जुड़ना
act: काम करना
add: डालना
adhere: पालन करना
admire: सराहना
admit: मानना
adore: बहुत पसंद करना
affect: प्रभावित करना
afford: खर्च उठाना
agree-consent: राज़ी होना
alleviate: कम करना
allot: तय करना
analyze: विश्लेषण करना
announce: घोषणा करना
answer: जवाब देना
apologize: माफ़ी माँगना
appear: सामने आना
appreciate: कद्र करना
argue: झगड़ना
arise: पैदा होना
arrest: गिरफ़्तार करना
arrive: पहुँचना
ask: पूछना
ask-for: माँगना
ask-request: कहना
attack: हमला करना
attend: शामिल होना
attract: खींचना
automate: स्वचालित करना
avoid: बचना
babysit: बच्चे को सँभालना
bake: बेक करना
bark: भौंकना
be: होना
become: बनना
beg: विनती करना
begin: शुरू करना
believe: यकीन करना
belong: का होना
bequeath: वसीयत में देना
blame: दोष देना
blow: चलना
boil: उबालना
book-verb: बुक करना
borrow: उधार लेना
break-down: खराब होना
break-intransitive: टूटना
bring: लाना
brood: कुढ़ना
build: बनाना
burn: जलाना
burn-intransitive: जलना
buy: खरीदना
call: फ़ोन करना
call-name: कहना
calm-verb: शांत करना
can: सकना
cancel: रद्द करना
carry: उठाना
catch: पकड़ना
catch-fire: आग पकड़ना
catch-transport: पकड़ना
cause: कारण बनना
celebrate: जश्न मनाना
change: बदलना
change-intransitive: बदलना
change-mind: इरादा बदलना
charge-battery: चार्ज करना
cheat-swindle: ठगना
check: जाँचना
chew: चबाना
choose: चुनना
chop: काटना
clap: ताली बजाना
clean-verb: साफ़ करना
clear-disperse: छँटना
climb: चढ़ना
close: बंद करना
clutch: दबाना
collaborate: मिलकर काम करना
collect: जमा करना
collide: टकराना
come: आना
commute: दफ़्तर आना-जाना
compare: तुलना करना
complain: शिकायत करना
complicate: उलझाना
comply: पालन करना
concede: मानना
concentrate: ध्यान लगाना
conclude: निष्कर्ष निकालना
condone: अनदेखा करना
confess: कबूल करना
confide: मन की बात कहना
confirm: पक्का करना
confuse-mix-up: गड़बड़ करना
consider: विचार करना
consider-regard: समझना
consult: सलाह लेना
contain: शामिल होना
continue: जारी रखना
cook: पकाना
cooperate: सहयोग करना
cost: कीमत होना
cough: खाँसना
crawl: सरकना
create: बनाना
creep: दबे पाँव बढ़ना
criticize: आलोचना करना
cross: पार करना
cry: रोना
cut: काटना
damage-verb: नुकसान पहुँचाना
dance: नाचना
daydream: खयालों में खोना
deceive: धोखा देना
decide: फ़ैसला करना
decline: मना करना
decorate: सजाना
deliver: पहुँचाना
demand: माँग करना
demolish: गिराना
depend: निर्भर करना
deprive: वंचित करना
descend: उतरना
describe: वर्णन करना
design-verb: डिज़ाइन करना
destroy: बर्बाद करना
die: मरना
diminish: घटना
dine: भोजन करना
disappear: गायब होना
discover: खोजना
discuss: चर्चा करना
disperse: तितर-बितर होना
do: करना
donate: दान करना
draw: चित्र बनाना
drink: पीना
drive: गाड़ी चलाना
drown: डूबना
dye: रँगना
eat: खाना
ebb: उतरना
echo-verb: गूँजना
edit: संपादन करना
emulate: अनुकरण करना
end-verb: खत्म होना
enter: दाखिल होना
estimate: अनुमान लगाना
evoke: जगाना
exaggerate: बढ़ा-चढ़ाकर कहना
examine: पड़ताल करना
excuse-verb: सही ठहराना
exist: होना
exit: बाहर निकलना
expect: उम्मीद करना
expire: एक्सपायर होना
explain: समझाना
express: ज़ाहिर करना
fabricate: गढ़ना
fail: असफल होना
fail-to: विफल रहना
fall: गिरना
fall-asleep: सो जाना
fear-verb: डरना
feed: खिलाना
feel: महसूस करना
feign: बहाना बनाना
fight: लड़ना
finance-verb: पैसा लगाना
find: पाना
finish: पूरा करना
finish-rank: स्थान पर रहना
fish-verb: मछली पकड़ना
fit: फ़िट आना
fix: ठीक करना
flatter: चापलूसी करना
flicker: टिमटिमाना
flourish: पनपना
fluctuate: घटना-बढ़ना
fly: उड़ना
follow: पीछे चलना
follow-advice: मानना
follow-logically: नतीजा निकलना
forfeit: गँवाना
forget: भूलना
forgive: माफ़ करना
formulate: शब्दों में ढालना
frown: भौंहें सिकोड़ना
fry: तलना
fulfill: निभाना
gasp: दंग रह जाना
gather: इकट्ठा होना
gaze: निहारना
get: पाना
giggle: खिलखिलाना
give: देना
gnaw: कुतरना
go: जाना
go-out: बाहर जाना
go-shopping: खरीदारी करने जाना
grab: पकड़ना
grow: बढ़ना
grow-up: पलना-बढ़ना
grumble: बड़बड़ाना
haggle: मोलभाव करना
hand-out: बाँटना
hand-verb: थमाना
hang: टँगना
happen: होना
harm-verb: नुकसान पहुँचाना
hate: नफ़रत करना
have: पास होना
hear: सुनना
help: मदद करना
herald: संकेत देना
hesitate: हिचकिचाना
hinder: बाधा डालना
hire: काम पर रखना
hit: मारना
hold: पकड़ना
hold-event: आयोजित करना
honk: हॉर्न बजाना
huddle: सिमटना
hug: गले लगाना
hunt: शिकार करना
hurt-injure: चोट पहुँचाना
identify: पहचानना
ignore: नज़रअंदाज़ करना
include: शामिल करना
influence-verb: प्रभावित करना
inherit: विरासत में पाना
insist: ज़ोर देना
inspire: प्रेरणा देना
interrupt: टोकना
interview-verb: इंटरव्यू लेना
invite: बुलाना
iron-verb: इस्त्री करना
itch: खुजली होना
keep: रखना
keep-store: रखना
kiss: चूमना
knit: बुनना
know: जानना
know-person: जानना
lack: कमी होना
lament: शोक मनाना
land-verb: उतरना
last-verb: चलना
laugh: हँसना
lead-to: कारण बनना
learn: सीखना
leave: निकलना
leave-behind: छोड़ना
leave-in-state: कर देना
lend: उधार देना
let: करने देना
lie: पड़ा होना
like: पसंद करना
listen: सुनना
live: रहना
lock: ताला लगाना
look: देखना
look-for: ढूँढना
look-seem: दिखना
lose: खोना
lose-game: हारना
love: प्यार करना
maintain: देखभाल करना
make: बनाना
manage: कर पाना
march-verb: कूच करना
may: हो सकता है
may-allowed: सकना
mean: मतलब होना
measure: मापना
mediate: मध्यस्थता करना
meet: मिलना
meet-satisfy: पूरा करना
melt: पिघलना
mention: ज़िक्र करना
misplace: इधर-उधर रखना
miss: छूटना
miss-event: छूटना
misunderstand: गलत समझना
move: हिलना
multiply: बढ़ना
must: ज़रूरी होना
must-deduction: ज़रूर
need: ज़रूरत होना
neglect: अनदेखी करना
nod: सिर हिलाना
notice: गौर करना
obey: पालन करना
offend: ठेस पहुँचाना
offer: पेशकश करना
open: खोलना
order: मँगाना
outweigh: भारी पड़ना
overestimate: ज़्यादा आँकना
oversee: देखरेख करना
own-verb: मालिक होना
pack: पैक करना
paint: पेंट करना
pass: गुज़रना
pass-exam: पास करना
pay: भुगतान करना
peel: छीलना
perch: बैठना
pin-verb: पिन से लगाना
plan-verb: योजना बनाना
play: खेलना
play-music: बजाना
plummet: धड़ाम से गिरना
plunge: कूदना
portray: दर्शाना
postpone: टालना
pounce: झपटना
pound-beat: धड़कना
practice-verb: अभ्यास करना
praise: तारीफ़ करना
prefer: ज़्यादा पसंद करना
prepare: तैयार करना
press: दबाना
print: छापना
prolong: बढ़ाना
promise: वादा करना
pronounce: उच्चारण करना
protect: रक्षा करना
prove: साबित करना
provoke: भड़काना
publish: प्रकाशित करना
pull: खींचना
push: धकेलना
put: रखना
rain-verb: बारिश होना
raise: बढ़ाना
raise-question: उठाना
reach: पहुँचना
read: पढ़ना
realize: एहसास होना
reassure: तसल्ली देना
rebuild: दोबारा बनाना
rebuke: डाँटना
receive: पाना
recognize: पहचानना
recommend: सलाह देना
reduce: कम करना
refund-verb: लौटाना
refuse: इनकार करना
register: रजिस्टर करना
regret: खेद होना
reject: ठुकराना
relax: आराम करना
rely: निर्भर रहना
remain: रहना
remember: याद करना
reminisce: याद करना
remove: हटाना
renew: रिन्यू कराना
renovate: नवीनीकरण करना
rent-verb: किराए पर लेना
repair: ठीक करना
repay: चुकाना
reply: जवाब देना
report-verb: खबर देना
require: अनिवार्य करना
rescue: बचाना
resent: बुरा मानना
resign: इस्तीफ़ा देना
respect-verb: इज़्ज़त करना
respond: जवाब देना
return: लौटना
revise: सुधारना
ring-verb: बजना
rise: बढ़ना
rub: मलना
ruin: खराब करना
rumble: गड़गड़ाना
run: दौड़ना
run-away: भागना
rush-in: भागते हुए आना
rustle: सरसराना
sacrifice-verb: त्याग करना
sail: नाव से जाना
save: बचाना
save-economize: बचाना
save-money: बचाना
say: कहना
scrutinize: बारीकी से जाँचना
search: ढूँढना
search-through: छानना
see: देखना
seem: लगना
sell: बेचना
send: भेजना
serve: परोसना
set-clock: घड़ी मिलाना
share: बाँटना
shave: शेव करना
shimmer: झिलमिलाना
should: चाहिए
shout: चिल्लाना
show: दिखाना
shrink: घटना
sigh: आह भरना
sign: दस्तखत करना
sing: गाना
singe: झुलसाना
sink-verb: डूबना
sit: बैठना
sit-down: बैठ जाना
skew: बिगाड़ना
sleep: सोना
smell: गंध आना
smile: मुस्कुराना
snore: खर्राटे लेना
solve: सुलझाना
sound-verb: लगना
speak: बोलना
speculate: अटकलें लगाना
spend: खर्च करना
spend-time: बिताना
sprout: अंकुरित होना
squander: लुटाना
stand: खड़ा होना
stand-up: खड़ा होना
stare: घूरना
start: शुरू करना
stay: रहना
steal: चुराना
step-verb: पैर रखना
stipulate: निर्धारित करना
stir: चलाना
stop: रुकना
stop-doing: बंद करना
study: पढ़ना
submit: जमा करना
subsidize: अनुदान देना
substantiate: पुष्टि करना
succeed: सफल होना
succumb: झुकना
suffer: परेशान रहना
suffice: काफ़ी होना
suggest: सुझाना
support: सहारा देना
survive: बचना
suspect: शक होना
swap: बदलना
sweep: झाड़ू लगाना
swim: तैरना
take: लेना
take-medicine: लेना
take-out: निकालना
take-part: हिस्सा लेना
take-somewhere: ले जाना
take-time: लगना
take-transport: पकड़ना
talk: बात करना
taste-verb: चखना
teach: सिखाना
teem: भरा रहना
tell: बताना
tell-instruct: कहना
tend: प्रवृत्ति होना
test-verb: परखना
thank: धन्यवाद देना
think: सोचना
throw: फेंकना
tidy-verb: समेटना
tie: बाँधना
touch: छूना
translate: अनुवाद करना
travel: सफ़र करना
treat-medically: इलाज करना
trust: भरोसा करना
try: कोशिश करना
try-on: पहनकर देखना
turn: मुड़ना
turn-back: लौटना
turn-off: बंद करना
turn-out: पता चलना
underestimate: कम आँकना
understand: समझना
unpack: सामान निकालना
unplug: प्लग निकालना
unravel: सुलझाना
update: अपडेट करना
use: इस्तेमाल करना
value-verb: कद्र करना
vanish: गायब होना
vindicate: सही साबित करना
visit: देखने जाना
wait: इंतज़ार करना
wake-up: जागना
walk: पैदल चलना
want: चाहना
warn: आगाह करना
wash: धोना
waste: बर्बाद करना
watch: देखना
weaken: कमज़ोर करना
wear: पहनना
whisper: फुसफुसाना
win: जीतना
wish: चाहना
withdraw: पीछे हटना
wonder: सोचना
work: काम करना
work-function: काम करना
worry: चिंता करना
worry-someone: परेशान करना
write: लिखना
yawn: जम्हाई लेना
ability: क्षमता
accident: दुर्घटना
accountant: अकाउंटेंट
accuracy: सटीकता
address: पता
admirer: आशिक
advantage: फ़ायदा
advertising: विज्ञापन
advice: सलाह
afternoon: दोपहर
agility: फुर्ती
agreement: समझौता
airline: एयरलाइन
airport: एयरपोर्ट
alarm-clock: अलार्म घड़ी
amateur: नौसिखिया
amazement: हैरानी
amount: मात्रा
animal: जानवर
ankle: टखना
annex: उपभवन
anniversary: सालगिरह
anonymity: गुमनामी
answer-noun: जवाब
anthology: संकलन
anthropology: मानवशास्त्र
apartment: फ़्लैट
apology: माफ़ी
applause: तालियाँ
apple: सेब
appliance: उपकरण
applicant: आवेदक
application: आवेदन
appointment: अपॉइंटमेंट
apprentice: शागिर्द
apprenticeship: शागिर्दी
april: अप्रैल
aptitude: प्रतिभा
architect: आर्किटेक्ट
architecture: वास्तुकला
area: इलाका
argument-quarrel: बहस
armchair: आरामकुर्सी
army: फ़ौज
article: लेख
artifact: पुरावशेष
artist: कलाकार
assistant: सहायक
attention: ध्यान
audience: दर्शक
authenticity: प्रामाणिकता
author: लेखक
back-body: पीठ
backpack: बैकपैक
backup: बैकअप
bag: बैग
baker: बेकरी वाला
bakery: बेकरी
balcony: बालकनी
bank: बैंक
banker: बैंकर
basement: तहखाना
basket: टोकरी
bathroom: बाथरूम
beach: समुद्र तट
beard: दाढ़ी
bed: पलंग
bedroom: बेडरूम
bee: मधुमक्खी
beginner: नौसिखिया
beginning: शुरुआत
behavior: व्यवहार
bell: घंटा
belongings: सामान
bench: बेंच
beneficiary: लाभार्थी
bestseller: बेस्टसेलर
bicycle: साइकिल
bill: बिल
biodiversity: जैव विविधता
biology: जीवविज्ञान
birthday: जन्मदिन
blanket: कंबल
blister: छाला
boat: नाव
body: शरीर
bone: हड्डी
book: किताब
booking: बुकिंग
border: सीमा
boss: बॉस
bottle: बोतल
bottom: तल
bouquet: गुलदस्ता
bowl: कटोरा
box: डिब्बा
bracelet: कंगन
branch: डाल
bread: ब्रेड
breakfast: नाश्ता
brevity: संक्षिप्तता
bribe: रिश्वत
bridge: पुल
brochure: ब्रोशर
budget: बजट
building: इमारत
burglar: चोर
bus: बस
butter: मक्खन
button: बटन
buyer: खरीदार
cabbage: पत्तागोभी
cable: तार
cafe: कैफ़े
cake: केक
calamity: आपदा
calculation: हिसाब
campaign: अभियान
candidate: उम्मीदवार
candle: मोमबत्ती
canoe: डोंगी
car: गाड़ी
carpenter: बढ़ई
carrot: गाजर
case: स्थिति
castle: किला
cat: बिल्ली
cave: गुफा
ceiling: छत
celebrity: मशहूर हस्ती
cellar: तहखाना
cello: चेलो
century: सदी
chair: कुर्सी
change-noun: बदलाव
chapter: अध्याय
character-story: किरदार
cheese: पनीर
cherry: चेरी
chess: शतरंज
child: बच्चा
chimney: चिमनी
chocolate: चॉकलेट
circle: गोला
claim-noun: दावा
classroom: कक्षा
client: ग्राहक
climate: जलवायु
clinic: क्लिनिक
clock: घड़ी
closet: अलमारी
closing-time: बंद होने का समय
coal: कोयला
coast: समुद्र तट
coat: कोट
coffee: कॉफ़ी
cold-noun: ठंड
collaboration: सहयोग
collapse-noun: बर्बादी
colleague: सहकर्मी
collection: संग्रह
color: रंग
commodity: बिकाऊ चीज़
communication: संवाद
community: समाज
companionship: संगत
company: कंपनी
compensation: मुआवज़ा
competition: प्रतियोगिता
complaint: शिकायत
concern: सरोकार
concert: कॉन्सर्ट
conductor: संगीत संचालक
conference: सम्मेलन
conference-room: कॉन्फ़्रेंस रूम
confidence: आत्मविश्वास
conjecture: अटकल
consternation: घबराहट
constraint: तंगी
consultation: सलाह-मशविरा
contest: प्रतियोगिता
contract: अनुबंध
contractor: ठेकेदार
cook-noun: रसोइया
cookie: बिस्कुट
cooking: खाना बनाना
copy: कॉपी
copy-imitation: नकल
corner: नुक्कड़
corporation: कंपनी
correlation: सहसंबंध
cost-noun: लागत
cottage: कॉटेज
counsel: सलाह
country: देश
countryside: देहात
course-direction: दिशा
criterion: मानदंड
critic: समीक्षक
criticism: आलोचना
crowd: भीड़
crumb: चूरा
cup: कप
curator: क्यूरेटर
current-water: धारा
curtain: पर्दा
customer: ग्राहक
cyclist: साइकिल सवार
damage: क्षति
data: डेटा
date: तारीख
daughter: बेटी
dawn: भोर
day: दिन
daytime: दिन
debt: कर्ज़
decade: दशक
deceit: छल
decision: फ़ैसला
degree: हद
delay: देरी
delivery: डिलीवरी
demolition: ध्वस्तीकरण
dentist: डेंटिस्ट
deposit: बयाना
derision: उपहास
desert: रेगिस्तान
design: डिज़ाइन
desire: इच्छा
desk: मेज़
dessert: मिठाई
diagram: रेखाचित्र
difference: अंतर
dinner: रात का खाना
diploma: डिप्लोमा
director: निदेशक
discount: छूट
discovery: खोज
dishes: बर्तन
dismay: मायूसी
dispute: विवाद
doctor: डॉक्टर
document: दस्तावेज़
dog: कुत्ता
doll: गुड़िया
door: दरवाज़ा
doubt-noun: संदेह
draft: मसौदा
drawback: नुकसान
drawing: चित्र
dress: ड्रेस
driver: ड्राइवर
drought: सूखा
drudgery: झंझट
duty: कर्तव्य
eagle: बाज़
ear: कान
economy: अर्थव्यवस्था
editor: संपादक
egg: अंडा
electricity: बिजली
elephant: हाथी
elevator: लिफ़्ट
embassy: दूतावास
employee: कर्मचारी
employer: मालिक
end: छोर
ending: अंत
energy: ऊर्जा
engine: इंजन
engineer: इंजीनियर
english: अंग्रेज़ी
entrance: प्रवेश द्वार
envelope: लिफ़ाफ़ा
environment: पर्यावरण
equipment: उपकरण
evening: शाम
evidence: सबूत
exam: परीक्षा
exhibition: प्रदर्शनी
experience: अनुभव
experiment: प्रयोग
expert: विशेषज्ञ
explanation: व्याख्या
explosion: धमाका
extent: हद
extinction: विलुप्ति
eye: आँख
fabric: कपड़ा
face: चेहरा
fact: तथ्य
factory: कारखाना
fame: शोहरत
family: परिवार
farm: खेत
father: पिता
fatigue: थकान
fear: डर
fence: बाड़
ferry: फ़ेरी
festival: उत्सव
fever: बुखार
field: खेत
figure-number: आँकड़ा
figure-person: आकृति
final-match: फ़ाइनल
finger: उँगली
fire-blaze: आग
firefighter: दमकलकर्मी
fireplace: अँगीठी
fish: मछली
flattery: चापलूसी
flavor: स्वाद
flaw: खामी
flight: उड़ान
flood: बाढ़
flower: फूल
flute: बाँसुरी
fog: कोहरा
food: खाना
food-additive: खाद्य योजक
foot: पैर
forecast: पूर्वानुमान
fossil: जीवाश्म
fountain: फ़व्वारा
friday: शुक्रवार
fridge: फ़्रिज
friend: दोस्त
friendship: दोस्ती
fruit: फल
frustration: झुँझलाहट
frying-pan: कड़ाही
furniture: फ़र्नीचर
future: भविष्य
gale: आँधी
gallery: गैलरी
garage: गैराज
garden: बगीचा
gardener: माली
garlic: लहसुन
gate: फाटक
gem: रत्न
genius: जीनियस
gift: तोहफ़ा
glasses: चश्मा
glove: दस्ताना
goalkeeper: गोलकीपर
goods: माल
goose: हंस
gourmet: खाने का शौकीन
graduation: ग्रेजुएशन
grass: घास
grievance: शिकायत
guest: मेहमान
guidebook: गाइडबुक
guitar: गिटार
gym: जिम
habit: आदत
hand: हाथ
happiness: खुशी
harbor: बंदरगाह
hat: टोपी
head: सिर
headline: सुर्खी
heart: दिल
heating: हीटिंग
hedge: झाड़ियाँ
helicopter: हेलिकॉप्टर
helmet: हेलमेट
help-noun: मदद
hero: नायक
hero-brave: हीरो
heroine: नायिका
highway: हाईवे
hill: पहाड़ी
holiday: छुट्टी
home: घर
honey: शहद
hospital: अस्पताल
hostel: हॉस्टल
hotel: होटल
hour: घंटा
house: घर
hunger: भूख
husband: पति
hypothesis: परिकल्पना
ice: बर्फ़
ice-cream: आइसक्रीम
idea: विचार
idiosyncrasy: सनक
illness: बीमारी
income: आमदनी
infection: संक्रमण
ingredient: सामग्री
inheritance: विरासत
injustice: अन्याय
insect: कीड़ा
inside: भीतरी हिस्सा
inspection: निरीक्षण
instrument: साज़
insurance: बीमा
intention: इरादा
interest-money: ब्याज
intermediary: मध्यस्थ
intuition: अंतर्मन
investigation: जाँच
investor: निवेशक
invoice: बिल
iron: लोहा
island: टापू
itinerary: यात्रा मार्ग
jacket: जैकेट
jam: जैम
jargon: शब्दजाल
jazz: जैज़
job: नौकरी
job-interview: इंटरव्यू
journalism: पत्रकारिता
journalist: पत्रकार
journey: यात्रा
joy: सुख
judge-contest: निर्णायक
judgment: विवेक
juice: जूस
key: चाबी
kind: तरह
kitchen: रसोई
kitten: बिल्ली का बच्चा
knack: हुनर
knife: चाकू
laboratory: प्रयोगशाला
lack-noun: कमी
ladder: सीढ़ी
lake: झील
landlady: मकान मालकिन
landlord: मकान मालिक
language: भाषा
lap: गोद
laptop: लैपटॉप
lawyer: वकील
leak-noun: रिसाव
lease: किरायानामा
lecture: व्याख्यान
lesson: पाठ
letter: चिट्ठी
lettuce: सलाद पत्ता
library: लाइब्रेरी
life: ज़िंदगी
light: रोशनी
light-lamp: बत्ती
lighting: रोशनी
likelihood: संभावना
list: सूची
loan: कर्ज़
logo: लोगो
loss: नुकसान
luck: किस्मत
luggage: सामान
malfunction: खराबी
malice: दुर्भावना
man: आदमी
manager: मैनेजर
manufacturer: निर्माता
manuscript: पांडुलिपि
map: नक्शा
marathon: मैराथन
mark: निशान
market: बाज़ार
marriage: शादी
masterpiece: शाहकार
material: सामग्री
matter: मामला
meadow: घास का मैदान
meal: खाना
meaning: अर्थ
meat: मांस
mechanic: मैकेनिक
mechanism: यंत्र
medal: पदक
medication: दवा
medicine: दवा
meeting: मीटिंग
melody: धुन
memory: याददाश्त
memory-recollection: याद
menu: मेन्यू
merger: विलय
merit: खूबी
message: संदेश
method: तरीका
methodology: कार्यप्रणाली
microscope: माइक्रोस्कोप
middle: बीच का हिस्सा
midnight: आधी रात
milk: दूध
mill: चक्की
millionaire: करोड़पति
mind: मन
minute: मिनट
mirror: आईना
mistake: गलती
misunderstanding: गलतफ़हमी
mixture: मिश्रण
model-original: प्रेरणा
moment: पल
monday: सोमवार
money: पैसा
month: महीना
moonlight: चाँदनी
morning: सुबह
mother: माँ
motorcycle: मोटरसाइकिल
mountain: पहाड़
mountaineer: पर्वतारोही
mouse: चूहा
mouth: मुँह
movie: फ़िल्म
museum: संग्रहालय
mushroom: मशरूम
music: संगीत
musical-instrument: साज़
mystery: रहस्य
name: नाम
nap: झपकी
necessity: ज़रूरत
necklace: हार
neighbor: पड़ोसी
neighborhood: मोहल्ला
news: खबर
newspaper: अखबार
night: रात
noise: आवाज़
noon: दोपहर
north: उत्तर
nose: नाक
nostalgia: पुरानी याद
note: पर्ची
novel: उपन्यास
number: नंबर
nurse: नर्स
object: चीज़
obligation: दायित्व
ocean: महासागर
offer-noun: पेशकश
office: दफ़्तर
old-age: बुढ़ापा
older-brother: बड़ा भाई
olive: जैतून
onion: प्याज़
opinion: राय
optimist: आशावादी
option: विकल्प
orchard: बाग
orchestra: ऑर्केस्ट्रा
origin: मूल
outcome: नतीजा
outset: शुरुआत
outside: बाहरी हिस्सा
owl: उल्लू
package: पार्सल
page: पन्ना
pain: दर्द
painting: पेंटिंग
pan: कड़ाही
pancake: पैनकेक
panorama: नज़ारा
parasite: परजीवी
parent: माता-पिता
park: पार्क
parrot: तोता
part: हिस्सा
participant: प्रतिभागी
party: पार्टी
party-contract: पक्ष
passenger: यात्री
passport: पासपोर्ट
past-noun: अतीत
pasta: पास्ता
path: रास्ता
patience: धैर्य
patient: मरीज़
payment: भुगतान
peach: आड़ू
peanut: मूँगफली
pear: नाशपाती
peasant: किसान
pedestrian: राहगीर
pencil: पेंसिल
peninsula: प्रायद्वीप
pension: पेंशन
people: लोग
person: व्यक्ति
pessimist: निराशावादी
pharmacy: दवा की दुकान
philanthropist: दानवीर
phone: फ़ोन
photo: तस्वीर
piano: पियानो
picnic: पिकनिक
pie: पाई
piece: टुकड़ा
pigeon: कबूतर
pill: गोली
pine-tree: चीड़ का पेड़
pineapple: अनानास
pizza: पिज़्ज़ा
place: जगह
plan: योजना
plane: विमान
planet: ग्रह
plant: पौधा
plastic: प्लास्टिक
plate: प्लेट
platform: प्लेटफ़ॉर्म
plumber: प्लंबर
plumbing: पाइपलाइन
population: आबादी
porch: बरामदा
portrait: चित्रण
possibility: संभावना
postcard: पोस्टकार्ड
posterity: आने वाली पीढ़ियाँ
pot: पतीला
potato: आलू
precision: बारीकी
preconception: पूर्वाग्रह
predecessor: पूर्ववर्ती
presentation: प्रेज़ेंटेशन
price: कीमत
printer: प्रिंटर
prize: इनाम
problem: समस्या
procedure: प्रक्रिया
profession: पेशा
professional-noun: पेशेवर
professor: प्रोफ़ेसर
profit: मुनाफ़ा
profitability: मुनाफ़ा
progress: प्रगति
project: परियोजना
proof: सबूत
proposal: प्रस्ताव
proposition: प्रस्ताव
publisher: प्रकाशक
pumpkin: कद्दू
puppy: पिल्ला
purpose: मकसद
qualm: शंका
queen: रानी
question: सवाल
radiator: रेडिएटर
rain: बारिश
rainbow: इंद्रधनुष
raincoat: रेनकोट
reader: पाठक
reason: कारण
reassurance: तसल्ली
receipt: रसीद
recipe: रेसिपी
recluse: एकांतप्रिय
reconciliation: सुलह
refrigerator: फ़्रिज
refund: रिफ़ंड
region: क्षेत्र
remark: टिप्पणी
remorse: पछतावा
removal: हटाया जाना
rent-noun: किराया
repair-noun: मरम्मत
report: रिपोर्ट
reproach: शिकायत
requirement: ज़रूरत
research: शोध
researcher: शोधकर्ता
resemblance: समानता
reservation: बुकिंग
resident: निवासी
resilience: जुझारूपन
resource: संसाधन
restaurant: रेस्टोरेंट
restoration: जीर्णोद्धार
restroom: शौचालय
result: नतीजा
rice: चावल
rift: दरार
right-entitlement: अधिकार
ring: अँगूठी
risk: जोखिम
river: नदी
road: सड़क
rock: पत्थर
room: कमरा
roommate: रूममेट
route: रास्ता
routine: दिनचर्या
rug: कालीन
rule: नियम
rumor: अफ़वाह
runner: धावक
sacrifice: त्याग
safety: सुरक्षा
sailor: नाविक
salad: सलाद
salary: तनख्वाह
sale: बिक्री
salt: नमक
sample: नमूना
sandal: सैंडल
sandwich: सैंडविच
sarcasm: कटाक्ष
saturday: शनिवार
sauce: सॉस
savings: बचत
scarf: मफ़लर
schedule: शेड्यूल
scholarship: छात्रवृत्ति
school: स्कूल
science: विज्ञान
scientist: वैज्ञानिक
scooter: स्कूटर
screenplay: पटकथा
seat: सीट
second-time: सेकंड
seed: बीज
seedling: पौधा
seller: विक्रेता
seminar: सेमिनार
sequel: अगला भाग
service-transport: सेवा
setback: झटका
shame: शर्म
share-stock: शेयर
shelf: शेल्फ़
shift: शिफ़्ट
ship: जहाज़
shirt: कमीज़
shoe: जूता
shoelace: फ़ीता
shower: शावर
side: तरफ़
side-effect: दुष्प्रभाव
silence: खामोशी
silhouette: आकृति
simplicity: सादगी
situation: स्थिति
sketch: स्केच
sketchbook: स्केचबुक
sleep-noun: नींद
slice: टुकड़ा
smell-noun: गंध
smile-noun: मुस्कान
snail: घोंघा
snowstorm: बर्फ़ीला तूफ़ान
soap: साबुन
soccer: फ़ुटबॉल
sofa: सोफ़ा
soil: मिट्टी
solitude: एकांत
solution: हल
son: बेटा
song: गाना
sorrow: दुख
soul: आत्मा
soup: सूप
south: दक्षिण
souvenir: निशानी
species: प्रजाति
specimen: नमूना
speech: भाषण
spelling: वर्तनी
spice: मसाला
spider: मकड़ी
spontaneity: मनमौजीपन
spoon: चम्मच
spoonful: चम्मच
spring: वसंत
stain: दाग
staircase: सीढ़ी
stairs: सीढ़ियाँ
stamina: दमखम
star: तारा
state: हालत
station: स्टेशन
steel: स्टील
stew: शोरबा
stomachache: पेट दर्द
store: दुकान
storm: तूफ़ान
story: कहानी
stove: चूल्हा
stranger: अजनबी
street: सड़क
strength: ताकत
stress: तनाव
strong-point: खूबी
student: छात्र
studio: स्टूडियो
study-noun: अध्ययन
subordinate: मातहत
subsidy: अनुदान
subtitle: सबटाइटल
suburb: उपनगर
success: सफलता
sugar: चीनी
suit: सूट
suitcase: सूटकेस
summer: गर्मियाँ
summit: चोटी
sunday: रविवार
sunrise: सूर्योदय
sunset: सूर्यास्त
supplier: सप्लायर
suspension: निलंबन
sweater: स्वेटर
synopsis: सारांश
table: मेज़
tactic: रणनीति
talent: प्रतिभा
task: काम
taxi: टैक्सी
tea: चाय
teacher: शिक्षक
tear: आँसू
technical-drawing: नक्शा
telescope: दूरबीन
temptation: लालच
tenacity: लगन
tenant: किराएदार
tennis: टेनिस
terms: शर्तें
terrace: छत
terrain: इलाका
theater: थिएटर
theory: सिद्धांत
thermometer: थर्मामीटर
thesis: थीसिस
thief: चोर
thing: चीज़
thirst: प्यास
ticket: टिकट
tide: ज्वार
time: समय
time-occasion: बार
times-period: दौर
timidity: संकोच
tomato: टमाटर
tone: लहजा
top: चोटी
tourist: पर्यटक
towel: तौलिया
town: शहर
traffic: ट्रैफ़िक
traffic-light: सिग्नल
train: ट्रेन
tram: ट्राम
traveler: मुसाफ़िर
tree: पेड़
trifle: मामूली बात
trip: यात्रा
truck: ट्रक
trust-noun: भरोसा
truth: सच
tuesday: मंगलवार
tulip: ट्यूलिप
tunnel: सुरंग
umbrella: छाता
university: यूनिवर्सिटी
use-benefit: फ़ायदा
vaccine: टीका
valley: घाटी
value: मूल्य
van: वैन
vase: फूलदान
vegetable: सब्ज़ी
vegetation: वनस्पति
ventilation: हवा की आवाजाही
verge: कगार
vicinity: आसपास
village: गाँव
villager: गाँववाला
vinegar: सिरका
violet: बनफ़्शा
violin: वायलिन
virtuoso: उस्ताद
visa: वीज़ा
visit-noun: मुलाकात
visitor: आगंतुक
voice: आवाज़
volcano: ज्वालामुखी
volunteer: स्वयंसेवक
wage: मज़दूरी
wait-noun: इंतज़ार
waiter: वेटर
walk-noun: सैर
wallet: बटुआ
warning: चेतावनी
washing-machine: वॉशिंग मशीन
watch-noun: घड़ी
water: पानी
waterfall: झरना
waterfront: किनारा
wave: लहर
way: तरीका
way-route: रास्ता
website: वेबसाइट
wedding: शादी
wedding-dress: दुल्हन का जोड़ा
weed: खरपतवार
week: हफ़्ता
whale: व्हेल
wheat: गेहूँ
wife: पत्नी
wildflower: जंगली फूल
wind: हवा
window: खिड़की
winner: विजेता
winter: सर्दियाँ
woman: महिला
wood: लकड़ी
word: शब्द
work-noun: काम
worker: मज़दूर
workshop: वर्कशॉप
world: दुनिया
wound: घाव
wrist: कलाई
writer: लेखक
yacht: नौका
year: साल
yoga: योग
younger-sister: छोटी बहन
youth: जवानी
zoology: प्राणिविज्ञान
able: समर्थ
absurd: बेतुका
accustomed: आदी
additional: अतिरिक्त
affordable: किफ़ायती
afraid: डरा हुआ
aghast: हक्का-बक्का
allergic: एलर्जी वाला
alone: अकेला
ancient: प्राचीन
annual: सालाना
antique: पुराने ज़माने का
apprehensive: आशंकित
arduous: कठिन
asleep: सोया हुआ
astonished: हैरान
austere: सादा
averse: खिलाफ़
bad: खराब
beautiful: सुंदर
big: बड़ा
black: काला
blue: नीला
brave: बहादुर
bright: रोशन
brown: भूरा
bureaucratic: दफ़्तरी
busy: व्यस्त
callous: निष्ठुर
candid: बेबाक
certain: निश्चित
cheap: सस्ता
chilly: सर्द
clean: साफ़
clear: स्पष्ट
close-adj: करीबी
closed: बंद
coastal: तटीय
cognitive: संज्ञानात्मक
cold: ठंडा
comfortable: आरामदायक
conciliatory: सुलह भरा
conscientious: निष्ठावान
contemporary: समकालीन
contractual: अनुबंधित
convenient: सुविधाजनक
convinced: आश्वस्त
correct: सही
counterproductive: उल्टे असर वाला
cozy: आरामदेह
credible: विश्वसनीय
crowded: भीड़ भरा
curious: उत्सुक
cynical: शक्की
daily: रोज़ का
dangerous: खतरनाक
daunting: कठिन
dear: प्यारा
delicious: स्वादिष्ट
delighted: बहुत खुश
demanding: सख्त
dense: घना
derelict: जर्जर
detailed: विस्तृत
detrimental: हानिकारक
different: अलग
difficult: मुश्किल
disparaging: अपमानजनक
distant: दूर का
dry: सूखा
durable: टिकाऊ
easy: आसान
eccentric: सनकी
elaborate: लंबा-चौड़ा
elated: गदगद
elderly: बुज़ुर्ग
elegant: सजीला
embarrassed: शर्मिंदा
eminent: प्रख्यात
empty: खाली
energetic: फुर्तीला
enormous: बहुत बड़ा
entitled: हकदार
ephemeral: क्षणिक
ethical: नैतिक
exhausted: थककर चूर
exhausting: थकाऊ
expensive: महँगा
experienced: अनुभवी
extra: अतिरिक्त
fake: नकली
familiar: जाना-पहचाना
famous: मशहूर
fascinating: दिलचस्प
faulty: खराब
favorite: पसंदीदा
ferocious: खूँखार
financial: आर्थिक
fine-acceptable: ठीक
first: पहला
fixed: तय
flexible: लचीला
forgetful: भुलक्कड़
forlorn: उदास
formal: औपचारिक
former-first: पहला
formidable: ज़बरदस्त
free-of-charge: मुफ़्त
fresh: ताज़ा
fried: तला हुआ
full: भरा
furious: आगबबूला
future-adj: भावी
generous: उदार
gentle: हल्का
genuine: सच्चा
glad: खुश
gloomy: उदास
good: अच्छा
great-degree: बड़ा
green: हरा
haphazard: बेतरतीब
happy: खुश
harmless: हानिरहित
haughty: घमंडी
heavy: भारी
heavy-intense: तेज़
helpful: मददगार
heroic: बहादुर
high: ऊँचा
horrible: भयानक
hostile: दुश्मनी भरा
hot: गरम
huge: विशाल
human: मानवीय
hungry: भूखा
icy: बर्फ़ीला
immense: अपार
impeccable: बेदाग
imperceptible: अगोचर
impossible: असंभव
independent: स्वतंत्र
indignant: तिलमिलाया हुआ
inexcusable: अक्षम्य
infallible: अचूक
ingenious: नायाब
inscrutable: रहस्यमय
insensitive: असंवेदनशील
insightful: सारगर्भित
ironic: विडंबनापूर्ण
isolated: अलग-थलग
knowledgeable: जानकार
large: बड़ा
last: आखिरी
last-previous: पिछला
lasting: स्थायी
late: लेट
latter: दूसरा
lazy: आलसी
likely: संभावित
limitless: असीमित
local: स्थानीय
lonely: अकेला
long: लंबा
lost: भटका हुआ
loud: तेज़
low: नीचा
ludicrous: हास्यास्पद
lyrical: काव्यात्मक
magnanimous: दरियादिल
magnificent: शानदार
main: मुख्य
married: शादीशुदा
meager: थोड़ा
medieval: मध्यकालीन
melancholy: दर्द भरा
meteorological: मौसम संबंधी
methodical: व्यवस्थित
meticulous: बारीक
mild: हल्का
mistaken: गलत
modern: आधुनिक
modest-small: मामूली
monotonous: नीरस
monthly: मासिक
naive: भोला
narrow: तंग
near-adj: नज़दीकी
necessary: ज़रूरी
negligible: नगण्य
new: नया
next: अगला
nice: अच्छा
noisy: शोर भरा
numb: सुन्न
obliged: बाध्य
offended: नाराज़
old: पुराना
only-adj: इकलौता
optimistic: आशावान
opulent: शाही
orange-color: नारंगी
ornate: नक्काशीदार
outmoded: पुराना
painstaking: कड़ा
paramount: सर्वोपरि
perceptive: पारखी
perfect: एकदम सही
phenomenal: ज़बरदस्त
plain: सादा
plausible: विश्वसनीय
pleasant: सुखद
poisonous: ज़हरीला
popular: लोकप्रिय
possible: संभव
precious: अनमोल
prestigious: प्रतिष्ठित
profound: गहरा
prohibitive: बूते से बाहर
prone: प्रवण
proud: गर्वित
public: सार्वजनिक
punctual: समय का पाबंद
quiet: शांत
rare: दुर्लभ
raw: कच्चा
ready: तैयार
realistic: व्यावहारिक
reasonable: वाजिब
red: लाल
refreshing: ताज़गी भरा
regular: नियमित
reliable: भरोसेमंद
relieved: निश्चिंत
remarkable: उल्लेखनीय
resounding: ज़ोरदार
retired: रिटायर्ड
rickety: जर्जर
right-person: सही
rural: ग्रामीण
safe: सुरक्षित
salty: नमकीन
same: वही
sarcastic: तानेबाज़
satisfied: संतुष्ट
scared: डरा हुआ
second: दूसरा
sedentary: बैठे रहने वाला
sensible: समझदार
sentimental: भावनात्मक
serious: गंभीर
sharp: तेज़
short: छोटा
sick: बीमार
small: छोटा
smooth: एकसार
soft: मुलायम
solar: सौर
sole: एकमात्र
solitary: अकेला
spacious: खुला-खुला
spare: अतिरिक्त
special: खास
spicy: तीखा
spontaneous: अचानक हुआ
steep: खड़ी चढ़ाई वाला
still-motionless: स्थिर
strange: अजीब
stray: आवारा
stressful: तनाव भरा
strict: सख्त
stringent: कड़ा
structural: संरचनात्मक
stuffy: घुटन भरा
suburban: उपनगरीय
superficial: सतही
superfluous: गैरज़रूरी
surprised: हैरान
tacit: मौन
tactful: व्यवहारकुशल
talented: प्रतिभाशाली
tall: लंबा
technical: तकनीकी
tedious: उबाऊ
third: तीसरा
thoughtful: खयाल रखने वाला
timid: शर्मीला
tiny: नन्हा
tired: थका हुआ
touched: अभिभूत
tranquil: शांत
treacherous: खतरनाक
true: सच
unable: असमर्थ
unaware: अनजान
uncanny: हैरतअंगेज़
unemployed: बेरोज़गार
unequivocal: एकदम स्पष्ट
unexpected: अप्रत्याशित
unlikely: असंभावित
unnerving: डरावना
unusual: असामान्य
upset: नाराज़
urban: शहरी
urgent: बहुत ज़रूरी
useful: उपयोगी
useless: बेकार
warm: गरम
wary: सावधान
wealthy: अमीर
well-paid: अच्छी तनख्वाह वाला
white: सफ़ेद
whole: पूरा
wild: जंगली
wise: समझदार
wooden: लकड़ी का
worth: लायक
young: जवान
abroad: विदेश
admittedly: माना
again: फिर से
ahead: आगे
all-the-more: और भी
almost: लगभग
already: पहले ही
always: हमेशा
anyway: वैसे भी
at-first: शुरू में
at-least: कम से कम
at-that-time: तब
away: दूर
back: वापस
barely: मुश्किल से
beforehand: पहले से
bravely: हिम्मत से
by-mistake: गलती से
calmly: शांति से
carefully: ध्यान से
clearly: साफ़
completely: पूरी तरह
confidently: आत्मविश्वास से
constantly: लगातार
correctly: ठीक से
desperately: बेताबी से
differently: अलग ढंग से
diligently: पूरी लगन से
earlier: पहले
early: जल्दी
easily: आसानी से
enormously: बेहद
entirely: पूरी तरह
eventually: आखिरकार
ever: कभी
everywhere: हर जगह
exactly: बिल्कुल
far: दूर
fiercely: जी-जान से
finally: आखिरकार
first-adv: सबसे पहले
first-time: पहली बार
fluently: फ़र्राटे से
for-free: मुफ़्त में
formerly: कभी
frankly: सच कहूँ तो
generally: आम तौर पर
generously: दिल खोलकर
gently: हल्के हाथ से
gladly: खुशी से
happily: मज़े से
hard-adv: मेहनत से
hardly: मुश्किल से
hardly-ironic: शायद ही
heavily: ज़ोर से
here: यहाँ
high-adv: ऊपर
hysterically: पागलों की तरह
immediately: तुरंत
in-detail: विस्तार से
in-person: खुद आकर
incidentally: वैसे
indefinitely: अनिश्चित काल तक
inside-adv: अंदर
instinctively: बिना सोचे
irrevocably: हमेशा के लिए
just: अभी-अभी
last-night: कल रात
late-adv: देर से
later: बाद में
legally: कानूनन
long-ago: कब का
long-time: लंबे समय तक
loudly: ज़ोर से
necessarily: ज़रूरी तौर पर
nervously: घबराते हुए
never: कभी नहीं
nevertheless: फिर भी
normally: आम तौर पर
notoriously: कुख्यात रूप से
now: अब
of-course: बेशक
often: अक्सर
on-reflection: दोबारा सोचने पर
on-time: समय पर
once: एक बार
once-formerly: कभी
one-day: एक दिन
online: ऑनलाइन
outdoors: खुले में
outside-adv: बाहर
overnight: रातोंरात
patiently: धैर्य से
perhaps: शायद
precisely: ठीक
probably: शायद
proudly: गर्व से
quickly: जल्दी से
quietly: धीरे से
quite-possibly: बहुत मुमकिन है
rarely: कम ही
rather: काफ़ी
really: सचमुच
reluctantly: बेमन से
respectively: क्रमशः
right-direction: दाएँ
secretly: चुपके से
seldom: कम ही
significantly: काफ़ी
silently: चुपचाप
simply: बस
slightly: थोड़ा
slowly: धीरे
smugly: इतराकर
sometimes: कभी-कभी
somewhat: कुछ
soon: जल्दी
still: अब भी
substantially: काफ़ी हद तक
suddenly: अचानक
sufficiently: पर्याप्त
surreptitiously: चोरी-छिपे
terribly: बेहद
there: वहाँ
today: आज
together: साथ में
tomorrow: कल
tonight: आज रात
twice: दो बार
unfortunately: दुर्भाग्य से
unusually: असामान्य रूप से
upstairs: ऊपर
usually: आम तौर पर
warmly: दिल से
well: अच्छी तरह
wholly: पूरी तरह
wistfully: हसरत से
yesterday: कल
yet: अभी तक
