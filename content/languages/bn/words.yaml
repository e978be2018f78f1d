mia: মিয়া
ms-novak: নোভাক ম্যাডাম
nina: নিনা
sara: সারা
leo: লিও
mr-silva: সিলভা সাহেব
omar: ওমর
tom: টম
cairo: কায়রো
canada: কানাডা
india: ভারত
paris: প্যারিস
tokyo: টোকিও
a-few: কয়েকটা
a-little: একটু
about: সম্পর্কে
about-to: উপক্রম
across: জুড়ে
after: পরে
against: বিরুদ্ধে
ago: আগে
all: সব
along: বরাবর
also: -ও {-o}
although: যদিও
among: মধ্যে
and: আর
any: যেকোনো
anyone: কেউ
anything: কিছু
anything-but: আর যা-ই হোক
around: চারপাশে
as: হিসেবে
as-if: যেন
as-long-as: যদি
as-soon-as: সঙ্গে সঙ্গে
at: -এ {-e}
because: কারণ
because-of: কারণে
before: আগে
behind: পেছনে
between: মধ্যে
both: দুটোই
but: কিন্তু
but-rather: বরং
by: দ্বারা
congratulations: অভিনন্দন
despite: সত্ত্বেও
down: নিচে
during: সময়
each-other: একে অপরকে
eight: আট
either: হয়
enough: যথেষ্ট
even: এমনকি
even-if: হলেও
every: প্রতি
everyone: সবাই
everything: সবকিছু
excuse-me: মাফ করবেন
far-from: দূরে থাক
few: অল্প
five: পাঁচ
for: জন্য
for-duration: ধরে
forty: চল্লিশ
four: চার
from: থেকে
he: সে
her: তার
his: তার
how: কীভাবে
how-long: কতদিন
how-many: কয়টা
how-much: কত
however: অবশ্য
i: আমি
if: যদি
in: -এ {-e}
in-accordance-with: অনুযায়ী
in-case: যদি
in-front: সামনে
in-terms-of: দিক থেকে
in-view-of: পরিপ্রেক্ষিতে
instead-of: বদলে
into: ভেতরে
it: সেটা
its: এর
judging-by: দেখে
just-as: যেমন
least: সবচেয়ে কম
less: কম
let-alone: দূরের কথা
like-similar: মতো
little-amount: কম
many: অনেক
million: দশ লাখ
more: আরও
most: সবচেয়ে
much: অনেক
my: আমার
near: কাছে
neither: কোনোটাই না
next-to: পাশে
nine: নয়
no: না
no-matter: যতই
no-sooner: না হতেই
nobody: কেউ না
none: কোনো … না
nor: না
not: না
nothing: কিছুই না
oclock: -টা {-ṭa}
of: -এর {-er}
on: ওপর
on-condition-that: এই শর্তে
one: এক
one-general: লোকে
only: শুধু
or: বা
other: অন্য
otherwise: নইলে
our: আমাদের
out: বাইরে
outside-of: বাইরে
over: ওপর
owing-to: কারণে
own: নিজের
please: দয়া করে
plenty: প্রচুর
provided-that: যদি
self: নিজে
several: বেশ কয়েকটা
she: সে
since: থেকে
six: ছয়
so: তাই
so-degree: এত
so-that: যাতে
some: কিছু
someone: কেউ
something: কিছু একটা
sorry: দুঃখিত
such: এমন
ten: দশ
than: চেয়ে
thank-you: ধন্যবাদ
that: ওই
that-clause: যে
their: তাদের
then: তারপর
they: তারা
thirty: ত্রিশ
this: এই
three: তিন
through: ভেতর দিয়ে
throughout: পুরো সময়
thus: তেমনি
to: -এ, -কে {-e, -ke}
too: অতিরিক্ত
toward: দিকে
twelve: বারো
twenty: বিশ
two: দুই
under: নিচে
unless: যদি না
until: পর্যন্ত
up: ওপরে
very: খুব
we: আমরা
what: কী
whatever: যা-ই
when: কখন
when-link: যখন
where: কোথায়
where-from: কোথা থেকে
where-link: যেখানে
where-to: কোথায়
whereas: অন্যদিকে
wherever: যেখানেই
whether: কি না
which: কোন
whichever: যেটাই
while: যখন
who: কে
whoever: যে-ই
whose: কার
whose-link: যার
why: কেন
with: সঙ্গে
with-all-due-respect: সম্মান রেখেই বলছি
with-regard-to: প্রসঙ্গে
within: মধ্যে
without: ছাড়া
yes: হ্যাঁ
you: তুমি
you-plural: তোমরা
your: তোমার
abhor: ঘৃণা করা
accept: গ্রহণ করা
accrue: যোগ হওয়া
act: কাজ করা
add: যোগ করা
adhere: মেনে চলা
admire: মুগ্ধ হওয়া
admit: স্বীকার করা
adore: ভালোবাসা
affect: প্রভাবিত করা
afford: সামর্থ্য থাকা
agree-consent: রাজি হওয়া
alleviate: উপশম করা
allot: বরাদ্দ করা
analyze: বিশ্লেষণ করা
announce: ঘোষণা করা
answer: উত্তর দেওয়া
apologize: ক্ষমা চাওয়া
appear: দেখা দেওয়া
appreciate: কৃতজ্ঞ হওয়া
argue: ঝগড়া করা
arise: দেখা দেওয়া
arrest: গ্রেপ্তার করা
arrive: পৌঁছানো
ask: জিজ্ঞেস করা
ask-for: চাওয়া
ask-request: অনুরোধ করা
attack: আক্রমণ করা
attend: উপস্থিত থাকা
attract: টেনে আনা
automate: স্বয়ংক্রিয় করা
avoid: এড়ানো
babysit: বাচ্চা সামলানো
bake: বেক করা
bark: ঘেউ ঘেউ করা
be: হওয়া
become: হওয়া
beg: মিনতি করা
begin: শুরু করা
believe: বিশ্বাস করা
belong: অন্তর্ভুক্ত হওয়া
bequeath: উইল করা
blame: দোষ দেওয়া
blow: বওয়া
boil: সেদ্ধ করা
book-verb: বুক করা
borrow: ধার নেওয়া
break-down: নষ্ট হওয়া
break-intransitive: ভাঙা
bring: আনা
brood: মন খারাপ করা
build: গড়া
burn: পোড়ানো
burn-intransitive: পোড়া
buy: কেনা
call: ফোন করা
call-name: বলা
calm-verb: শান্ত করা
can: পারা
cancel: বাতিল করা
carry: বওয়া
catch: ধরা
catch-fire: আগুন ধরা
catch-transport: ধরা
cause: ঘটানো
celebrate: উদযাপন করা
change: বদলানো
change-intransitive: বদলানো
change-mind: মত বদলানো
charge-battery: চার্জ দেওয়া
cheat-swindle: ঠকানো
check: যাচাই করা
chew: চিবানো
choose: বেছে নেওয়া
chop: কাটা
clap: হাততালি দেওয়া
clean-verb: পরিষ্কার করা
clear-disperse: কেটে যাওয়া
climb: ওঠা
close: বন্ধ করা
clutch: আঁকড়ে ধরা
collaborate: একসঙ্গে কাজ করা
collect: সংগ্রহ করা
collide: ধাক্কা লাগা
come: আসা
commute: যাতায়াত করা
compare: মিলিয়ে দেখা
complain: অভিযোগ করা
complicate: জটিল করা
comply: মেনে চলা
concede: মানা
concentrate: মন দেওয়া
conclude: সিদ্ধান্তে আসা
condone: প্রশ্রয় দেওয়া
confess: স্বীকার করা
confide: মন খুলে বলা
confirm: নিশ্চিত করা
confuse-mix-up: গুলিয়ে ফেলা
consider: বিবেচনা করা
consider-regard: মনে করা
consult: পরামর্শ নেওয়া
contain: ধারণ করা
continue: চালিয়ে যাওয়া
cook: রান্না করা
cooperate: সহযোগিতা করা
cost: খরচ পড়া
cough: কাশা
crawl: হামাগুড়ি দেওয়া
create: তৈরি করা
creep: পা টিপে টিপে এগোনো
criticize: সমালোচনা করা
cross: পার হওয়া
cry: কাঁদা
cut: কাটা
damage-verb: ক্ষতিগ্রস্ত করা
dance: নাচা
daydream: দিবাস্বপ্ন দেখা
deceive: ঠকানো
decide: সিদ্ধান্ত নেওয়া
decline: ফিরিয়ে দেওয়া
decorate: সাজানো
deliver: পৌঁছে দেওয়া
demand: দাবি করা
demolish: ভেঙে ফেলা
depend: নির্ভর করা
deprive: বঞ্চিত করা
descend: নামা
describe: বর্ণনা করা
design-verb: ডিজাইন করা
destroy: নষ্ট করা
die: মারা যাওয়া
diminish: কমা
dine: ভোজ সারা {bhoj shara}
disappear: হারিয়ে যাওয়া
discover: আবিষ্কার করা
discuss: আলোচনা করা
disperse: যে যার পথে যাওয়া
do: করা
donate: দান করা
draw: আঁকা
drink: পান করা
drive: চালানো
drown: ডুবে মরা
dye: রং করা
eat: খাওয়া
ebb: নেমে যাওয়া
echo-verb: প্রতিধ্বনিত হওয়া
edit: সম্পাদনা করা
emulate: অনুসরণ করা
end-verb: শেষ হওয়া
enter: ঢোকা
estimate: অনুমান করা
evoke: জাগানো
exaggerate: বাড়িয়ে বলা
examine: খতিয়ে দেখা
excuse-verb: মাফ করা
exist: থাকা
exit: বের হওয়া
expect: আশা করা
expire: মেয়াদ শেষ হওয়া
explain: বুঝিয়ে বলা
express: প্রকাশ করা
fabricate: বানিয়ে বলা
fail: ব্যর্থ হওয়া
fail-to: ব্যর্থ হওয়া
fall: পড়ে যাওয়া
fall-asleep: ঘুমিয়ে পড়া
fear-verb: ভয় পাওয়া
feed: খাওয়ানো
feel: বোধ করা
feign: ভান করা
fight: লড়া
finance-verb: অর্থায়ন করা
find: খুঁজে পাওয়া
finish: শেষ করা
finish-rank: স্থান পাওয়া
fish-verb: মাছ ধরা
fit: মাপে হওয়া
fix: ঠিক করা
flatter: তোষামোদ করা
flicker: মিটমিট করা
flourish: বেড়ে ওঠা
fluctuate: ওঠানামা করা
fly: ওড়া
follow: অনুসরণ করা
follow-advice: মানা
follow-logically: মানে দাঁড়ানো
forfeit: খোয়ানো
forget: ভুলে যাওয়া
forgive: মাফ করা
formulate: গুছিয়ে বলা
frown: ভুরু কোঁচকানো
fry: ভাজা
fulfill: পালন করা
gasp: হাঁ হয়ে যাওয়া
gather: জড়ো হওয়া
gaze: তাকিয়ে থাকা
get: পাওয়া
giggle: খিলখিল করে হাসা
give: দেওয়া
gnaw: কামড়ানো
go: যাওয়া
go-out: বাইরে যাওয়া
go-shopping: কেনাকাটা করতে যাওয়া
grab: চেপে ধরা
grow: বাড়া
grow-up: বড় হওয়া
grumble: গজগজ করা
haggle: দরাদরি করা
hand-out: বিলি করা
hand-verb: হাতে দেওয়া
hang: ঝোলা
happen: ঘটা
harm-verb: ক্ষতি করা
hate: অপছন্দ করা
have: থাকা
hear: শোনা
help: সাহায্য করা
herald: পূর্বাভাস দেওয়া
hesitate: ইতস্তত করা
hinder: বাধা দেওয়া
hire: নিয়োগ দেওয়া
hit: মারা
hold: ধরা
hold-event: আয়োজন করা
honk: হর্ন বাজানো
huddle: জড়সড় হওয়া
hug: জড়িয়ে ধরা
hunt: শিকার করা
hurt-injure: চোট পাওয়া
identify: চিহ্নিত করা
ignore: উপেক্ষা করা
include: অন্তর্ভুক্ত করা
influence-verb: প্রভাবিত করা
inherit: উত্তরাধিকারসূত্রে পাওয়া
insist: জোর দিয়ে বলা
inspire: অনুপ্রাণিত করা
interrupt: বাধা দেওয়া
interview-verb: সাক্ষাৎকার নেওয়া
invite: দাওয়াত দেওয়া
iron-verb: ইস্ত্রি করা
itch: চুলকানো
keep: রাখা
keep-store: রাখা
kiss: চুমু দেওয়া
knit: বোনা
know: জানা
know-person: চেনা
lack: অভাব থাকা
lament: আক্ষেপ করা
land-verb: নামা
last-verb: চলা
laugh: হাসা
lead-to: কারণ হওয়া
learn: শেখা
leave: চলে যাওয়া
leave-behind: রেখে যাওয়া
leave-in-state: করে দেওয়া
lend: ধার দেওয়া
let: করতে দেওয়া
lie: পড়ে থাকা
like: পছন্দ করা
listen: শোনা
live: থাকা
lock: তালা দেওয়া
look: তাকানো
look-for: খোঁজা
look-seem: দেখানো
lose: হারানো
lose-game: হারা
love: ভালোবাসা
maintain: রক্ষণাবেক্ষণ করা
make: বানানো
manage: পেরে ওঠা
march-verb: কুচকাওয়াজ করা
may: হতে পারা
may-allowed: পারা
mean: বোঝানো
measure: মাপা
mediate: মধ্যস্থতা করা
meet: দেখা করা
meet-satisfy: পূরণ করা
melt: গলা
mention: উল্লেখ করা
misplace: ভুল জায়গায় রাখা
miss: মিস করা
miss-event: মিস করা
misunderstand: ভুল বোঝা
move: নড়া
multiply: বাড়া
must: করতে হওয়া
must-deduction: নিশ্চয়ই
need: দরকার
neglect: অযত্ন করা
nod: মাথা নাড়া
notice: খেয়াল করা
obey: মানা
offend: আঘাত করা
offer: প্রস্তাব দেওয়া
open: খোলা
order: অর্ডার করা
outweigh: ছাপিয়ে যাওয়া
overestimate: বড় করে দেখা
oversee: তদারক করা
own-verb: মালিক হওয়া
pack: গোছানো
paint: রং করা
pass: পেরিয়ে যাওয়া
pass-exam: পাস করা
pay: টাকা দেওয়া
peel: খোসা ছাড়ানো
perch: বসা
pin-verb: পিন দিয়ে আটকানো
plan-verb: পরিকল্পনা করা
play: খেলা
play-music: বাজানো
plummet: হুড়মুড় করে পড়া
plunge: ঝাঁপ দেওয়া
portray: ফুটিয়ে তোলা
postpone: পিছিয়ে দেওয়া
pounce: ঝাঁপিয়ে পড়া
pound-beat: ধড়ফড় করা
practice-verb: অনুশীলন করা
praise: প্রশংসা করা
prefer: বেশি পছন্দ করা
prepare: তৈরি করা
press: চাপা
print: ছাপা
prolong: মেয়াদ বাড়ানো
promise: কথা দেওয়া
pronounce: উচ্চারণ করা
protect: রক্ষা করা
prove: প্রমাণ করা
provoke: উসকে দেওয়া
publish: প্রকাশ করা
pull: টানা
push: ঠেলা
put: রাখা
rain-verb: বৃষ্টি হওয়া
raise: বাড়ানো
raise-question: তোলা
reach: পৌঁছানো
read: পড়া
realize: বুঝতে পারা
reassure: ভরসা দেওয়া
rebuild: নতুন করে বানানো
rebuke: বকা দেওয়া
receive: পাওয়া
recognize: চিনতে পারা
recommend: পরামর্শ দেওয়া
reduce: কমানো
refund-verb: ফেরত দেওয়া
refuse: প্রত্যাখ্যান করা
register: নিবন্ধন করা
regret: দুঃখিত হওয়া
reject: বাতিল করা
relax: আরাম পাওয়া
rely: নির্ভর করা
remain: থাকা
remember: মনে পড়া
reminisce: স্মৃতিচারণ করা
remove: তুলে ফেলা
renew: নবায়ন করা
renovate: সংস্কার করা
rent-verb: ভাড়া নেওয়া
repair: মেরামত করা
repay: পরিশোধ করা
reply: উত্তর দেওয়া
report-verb: খবর দেওয়া
require: বাধ্য করা
rescue: উদ্ধার করা
resent: ক্ষুব্ধ হওয়া
resign: চাকরি ছাড়া
respect-verb: সম্মান করা
respond: জবাব দেওয়া
return: ফেরা
revise: সংশোধন করা
ring-verb: বাজা
rise: বাড়া
rub: ডলা
ruin: নষ্ট করা
rumble: ঘড়ঘড় করা
run: দৌড়ানো
run-away: পালানো
rush-in: ছুটে আসা
rustle: খসখস করা
sacrifice-verb: ত্যাগ স্বীকার করা
sail: পাল তুলে যাওয়া
save: বাঁচানো
save-economize: বাঁচানো
save-money: জমানো
say: বলা
scrutinize: খুঁটিয়ে দেখা
search: খোঁজা
search-through: ঘাঁটা
see: দেখা
seem: মনে হওয়া
sell: বিক্রি করা
send: পাঠানো
serve: পরিবেশন করা
set-clock: ঘড়ি মেলানো
share: ভাগ করা
shave: শেভ করা
shimmer: ঝিলমিল করা
should: উচিত
shout: চেঁচানো
show: দেখানো
shrink: কমা
sigh: দীর্ঘশ্বাস ফেলা
sign: সই করা
sing: গাওয়া
singe: ঝলসানো
sink-verb: ডোবা
sit: বসা
sit-down: বসে পড়া
skew: বিকৃত করা
sleep: ঘুমানো
smell: গন্ধ ছড়ানো
smile: মুচকি হাসা
snore: নাক ডাকা
solve: সমাধান করা
sound-verb: শোনানো
speak: বলা
speculate: জল্পনা করা
spend: খরচ করা
spend-time: কাটানো
sprout: গজানো
squander: উড়িয়ে দেওয়া
stand: দাঁড়ানো
stand-up: উঠে দাঁড়ানো
stare: তাকিয়ে থাকা
start: শুরু করা
stay: থাকা
steal: চুরি করা
step-verb: মাড়ানো
stipulate: শর্ত দেওয়া
stir: নাড়া
stop: থামা
stop-doing: বন্ধ করা
study: পড়া
submit: জমা দেওয়া
subsidize: অনুদান দেওয়া
substantiate: প্রমাণ করা
succeed: সফল হওয়া
succumb: হার মানা
suffer: ভোগা
suffice: যথেষ্ট হওয়া
suggest: প্রস্তাব করা
support: সমর্থন করা
survive: বাঁচা
suspect: সন্দেহ করা
swap: অদলবদল করা
sweep: ঝাড়ু দেওয়া
swim: সাঁতার কাটা
take: নেওয়া
take-medicine: ওষুধ খাওয়া
take-out: বের করা
take-part: অংশ নেওয়া
take-somewhere: নিয়ে যাওয়া
take-time: সময় লাগা
take-transport: চড়া
talk: কথা বলা
taste-verb: চেখে দেখা
teach: শেখানো
teem: গিজগিজ করা
tell: বলা
tell-instruct: বলা
tend: প্রবণতা থাকা
test-verb: পরীক্ষা করা
thank: ধন্যবাদ দেওয়া
think: ভাবা
throw: ছোড়া
tidy-verb: গোছানো
tie: বাঁধা
touch: ছোঁয়া
translate: অনুবাদ করা
travel: ভ্রমণ করা
treat-medically: চিকিৎসা করা
trust: ভরসা করা
try: চেষ্টা করা
try-on: পরে দেখা {pore dêkha}
turn: ঘোরা
turn-back: ফিরে যাওয়া
turn-off: নেভানো
turn-out: দেখা যাওয়া
underestimate: খাটো করে দেখা
understand: বোঝা
unpack: খালি করা
unplug: প্লাগ খোলা
unravel: ভেদ করা
update: আপডেট করা
use: ব্যবহার করা
value-verb: কদর করা
vanish: উধাও হওয়া
vindicate: সঠিক প্রমাণ করা
visit: দেখতে যাওয়া
wait: অপেক্ষা করা
wake-up: ঘুম থেকে ওঠা
walk: হাঁটা
want: চাওয়া
warn: সতর্ক করা
wash: ধোয়া
waste: অপচয় করা
watch: দেখা
weaken: দুর্বল করা
wear: পরা
whisper: ফিসফিস করা
win: জেতা
wish: ইচ্ছা হওয়া
withdraw: সরে দাঁড়ানো
wonder: ভাবা
work: কাজ করা
work-function: কাজ করা
worry: চিন্তা করা
worry-someone: ভাবানো
write: লেখা
yawn: হাই তোলা
ability: ক্ষমতা
accident: দুর্ঘটনা
accountant: হিসাবরক্ষক
accuracy: নির্ভুলতা
address: ঠিকানা
admirer: অনুরাগী
advantage: সুবিধা
advertising: বিজ্ঞাপন
advice: পরামর্শ
afternoon: বিকেল
agility: ক্ষিপ্রতা
agreement: চুক্তি
airline: বিমান সংস্থা
airport: বিমানবন্দর
alarm-clock: অ্যালার্ম ঘড়ি
amateur: অপেশাদার
amazement: বিস্ময়
amount: পরিমাণ
animal: প্রাণী
ankle: গোড়ালি
annex: বর্ধিত ভবন
anniversary: বার্ষিকী
anonymity: পরিচয়ের গোপনীয়তা
answer-noun: উত্তর
anthology: সংকলন
anthropology: নৃবিজ্ঞান
apartment: ফ্ল্যাট
apology: ক্ষমাপ্রার্থনা
applause: করতালি
apple: আপেল
appliance: যন্ত্র
applicant: আবেদনকারী
application: আবেদন
appointment: অ্যাপয়েন্টমেন্ট
apprentice: শিক্ষানবিশ
apprenticeship: শিক্ষানবিশি
april: এপ্রিল
aptitude: প্রতিভা
architect: স্থপতি
architecture: স্থাপত্য
area: এলাকা
argument-quarrel: তর্ক
armchair: আরামকেদারা
army: বাহিনী
article: প্রবন্ধ
artifact: প্রত্নবস্তু
artist: শিল্পী
assistant: সহকারী
attention: মনোযোগ
audience: দর্শক
authenticity: মৌলিকত্ব
author: লেখক
back-body: পিঠ
backpack: ব্যাকপ্যাক
backup: ব্যাকআপ
bag: ব্যাগ
baker: বেকারিওয়ালা
bakery: বেকারি
balcony: বারান্দা
bank: ব্যাংক
banker: ব্যাংকার
basement: বেজমেন্ট
basket: ঝুড়ি
bathroom: বাথরুম
beach: সৈকত
beard: দাড়ি
bed: বিছানা
bedroom: শোবার ঘর
bee: মৌমাছি
beginner: নতুন শিক্ষার্থী
beginning: শুরু
behavior: আচরণ
bell: ঘণ্টা
belongings: জিনিসপত্র
bench: বেঞ্চ
beneficiary: উত্তরাধিকারী
bestseller: বেস্টসেলার
bicycle: সাইকেল
bill: বিল
biodiversity: জীববৈচিত্র্য
biology: জীববিজ্ঞান
birthday: জন্মদিন
blanket: কম্বল
blister: ফোসকা
boat: নৌকা
body: শরীর
bone: হাড়
book: বই
booking: বুকিং
border: সীমান্ত
boss: বস
bottle: বোতল
bottom: তলা
bouquet: তোড়া
bowl: বাটি
box: বাক্স
bracelet: ব্রেসলেট
branch: ডাল
bread: রুটি
breakfast: নাশতা
brevity: সংক্ষিপ্ততা
bribe: ঘুষ
bridge: সেতু
brochure: পুস্তিকা
budget: বাজেট
building: ভবন
burglar: চোর
bus: বাস
butter: মাখন
button: বোতাম
buyer: ক্রেতা
cabbage: বাঁধাকপি
cable: বৈদ্যুতিক তার
cafe: ক্যাফে
cake: কেক
calamity: বিপর্যয়
calculation: হিসাব
campaign: প্রচারণা
candidate: প্রার্থী
candle: মোমবাতি
canoe: ডিঙি
car: গাড়ি
carpenter: কাঠমিস্ত্রি
carrot: গাজর
case: ক্ষেত্র
castle: দুর্গ
cat: বিড়াল
cave: গুহা
ceiling: সিলিং
celebrity: তারকা
cellar: বেজমেন্ট
cello: চেলো
century: শতাব্দী
chair: চেয়ার
change-noun: পরিবর্তন
chapter: অধ্যায়
character-story: চরিত্র
cheese: পনির
cherry: চেরি
chess: দাবা
child: বাচ্চা
chimney: চিমনি
chocolate: চকলেট
circle: বৃত্ত
claim-noun: দাবি
classroom: ক্লাসরুম
client: ক্লায়েন্ট
climate: জলবায়ু
clinic: ক্লিনিক
clock: ঘড়ি
closet: আলমারি
closing-time: বন্ধের সময়
coal: কয়লা
coast: উপকূল
coat: কোট
coffee: কফি
cold-noun: ঠান্ডা
collaboration: যৌথ কাজ
collapse-noun: পতন
colleague: সহকর্মী
collection: সংগ্রহ
color: রং
commodity: পণ্য
communication: যোগাযোগ
community: সমাজ
companionship: সঙ্গ
company: কোম্পানি
compensation: ক্ষতিপূরণ
competition: প্রতিযোগিতা
complaint: অভিযোগ
concern: বিবেচ্য বিষয়
concert: কনসার্ট
conductor: সংগীত পরিচালক
conference: সম্মেলন
conference-room: সভাকক্ষ
confidence: আত্মবিশ্বাস
conjecture: জল্পনা
consternation: আতঙ্ক
constraint: সীমাবদ্ধতা
consultation: আলোচনা
contest: প্রতিযোগিতা
contract: চুক্তি
contractor: ঠিকাদার
cook-noun: রাঁধুনি
cookie: বিস্কুট
cooking: রান্না
copy: কপি
copy-imitation: নকল
corner: মোড়
corporation: প্রতিষ্ঠান
correlation: পারস্পরিক সম্পর্ক
cost-noun: খরচ
cottage: কুটির
counsel: পরামর্শ
country: দেশ
countryside: গ্রাম
course-direction: গতিপথ
criterion: মানদণ্ড
critic: সমালোচক
criticism: সমালোচনা
crowd: ভিড়
crumb: গুঁড়ো
cup: কাপ
curator: কিউরেটর
current-water: স্রোত
curtain: পর্দা
customer: কাস্টমার
cyclist: সাইকেলচালক
damage: ক্ষতি
data: তথ্য
date: তারিখ
daughter: মেয়ে
dawn: ভোর
day: দিন
daytime: দিনের বেলা
debt: দেনা
decade: দশক
deceit: প্রতারণা
decision: সিদ্ধান্ত
degree: মাত্রা
delay: দেরি
delivery: ডেলিভারি
demolition: ভেঙে ফেলা
dentist: ডেন্টিস্ট
deposit: জামানত
derision: উপহাস
desert: মরুভূমি
design: ডিজাইন
desire: ইচ্ছা
desk: ডেস্ক
dessert: মিষ্টি
diagram: রেখাচিত্র
difference: পার্থক্য
dinner: রাতের খাবার
diploma: সনদ
director: পরিচালক
discount: ছাড়
discovery: আবিষ্কার
dishes: থালাবাসন
dismay: হতাশা
dispute: বিরোধ
doctor: ডাক্তার
document: ডকুমেন্ট
dog: কুকুর
doll: পুতুল
door: দরজা
doubt-noun: সন্দেহ
draft: খসড়া
drawback: অসুবিধা
drawing: ছবি
dress: জামা
driver: চালক
drought: খরা
drudgery: খাটুনি
duty: দায়িত্ব
eagle: ঈগল
ear: কান
economy: অর্থনীতি
editor: সম্পাদক
egg: ডিম
electricity: বিদ্যুৎ
elephant: হাতি
elevator: লিফট
embassy: দূতাবাস
employee: কর্মী
employer: মালিক
end: শেষ
ending: শেষ অংশ
energy: শক্তি
engine: ইঞ্জিন
engineer: প্রকৌশলী
english: ইংরেজি
entrance: গেট
envelope: খাম
environment: পরিবেশ
equipment: যন্ত্রপাতি
evening: সন্ধ্যা
evidence: প্রমাণ
exam: পরীক্ষা
exhibition: প্রদর্শনী
experience: অভিজ্ঞতা
experiment: পরীক্ষা
expert: বিশেষজ্ঞ
explanation: ব্যাখ্যা
explosion: বিস্ফোরণ
extent: মাত্রা
extinction: বিলুপ্তি
eye: চোখ
fabric: কাপড়
face: মুখ
fact: সত্য
factory: কারখানা
fame: খ্যাতি
family: পরিবার
farm: খামার
father: বাবা
fatigue: ক্লান্তি
fear: ভয়
fence: বেড়া
ferry: ফেরি
festival: উৎসব
fever: জ্বর
field: মাঠ
figure-number: সংখ্যা
figure-person: ছায়ামূর্তি
final-match: ফাইনাল
finger: আঙুল
fire-blaze: আগুন
firefighter: দমকলকর্মী
fireplace: ফায়ারপ্লেস
fish: মাছ
flattery: তোষামোদ
flavor: স্বাদ
flaw: দোষ
flight: ফ্লাইট
flood: বন্যা
flower: ফুল
flute: বাঁশি
fog: কুয়াশা
food: খাবার
food-additive: খাদ্য সংযোজক
foot: পা
forecast: পূর্বাভাস
fossil: জীবাশ্ম
fountain: ফোয়ারা
friday: শুক্রবার
fridge: ফ্রিজ
friend: বন্ধু
friendship: বন্ধুত্ব
fruit: ফল
frustration: হতাশা
frying-pan: ফ্রাইপ্যান
furniture: আসবাব
future: ভবিষ্যৎ
gale: ঝোড়ো হাওয়া
gallery: গ্যালারি
garage: গ্যারেজ
garden: বাগান
gardener: মালী
garlic: রসুন
gate: গেট
gem: রত্ন
genius: জিনিয়াস
gift: উপহার
glasses: চশমা
glove: হাতমোজা
goalkeeper: গোলরক্ষক
goods: মাল
goose: রাজহাঁস
gourmet: ভোজনরসিক
graduation: গ্র্যাজুয়েশন
grass: ঘাস
grievance: অসন্তোষ
guest: অতিথি
guidebook: গাইডবই
guitar: গিটার
gym: জিম
habit: অভ্যাস
hand: হাত
happiness: সুখ
harbor: বন্দর
hat: টুপি
head: মাথা
headline: শিরোনাম
heart: হৃদয়
heating: হিটিং
hedge: ঝোপের বেড়া
helicopter: হেলিকপ্টার
helmet: হেলমেট
help-noun: সাহায্য
hero: নায়ক
hero-brave: বীর
heroine: নায়িকা
highway: মহাসড়ক
hill: পাহাড়
holiday: ছুটির দিন
home: বাড়ি
honey: মধু
hospital: হাসপাতাল
hostel: হোস্টেল
hotel: হোটেল
hour: ঘণ্টা
house: বাড়ি
hunger: খিদে
husband: স্বামী
hypothesis: অনুকল্প
ice: বরফ
ice-cream: আইসক্রিম
idea: আইডিয়া
idiosyncrasy: বাতিক
illness: অসুখ
income: আয়
infection: সংক্রমণ
ingredient: উপকরণ
inheritance: উত্তরাধিকার
injustice: অবিচার
insect: পোকামাকড়
inside: ভেতর
inspection: পরিদর্শন
instrument: বাদ্যযন্ত্র
insurance: বিমা
intention: উদ্দেশ্য
interest-money: সুদ
intermediary: মধ্যস্থতাকারী
intuition: মনের কথা
investigation: তদন্ত
investor: বিনিয়োগকারী
invoice: বিল
iron: লোহা
island: দ্বীপ
itinerary: ভ্রমণসূচি
jacket: জ্যাকেট
jam: জ্যাম
jargon: পরিভাষা
jazz: জ্যাজ
job: চাকরি
job-interview: ইন্টারভিউ
journalism: সাংবাদিকতা
journalist: সাংবাদিক
journey: যাত্রা
joy: আনন্দ
judge-contest: বিচারক
judgment: বিচারবুদ্ধি
juice: জুস
key: চাবি
kind: ধরন
kitchen: রান্নাঘর
kitten: বিড়ালছানা
knack: দক্ষতা
knife: ছুরি
laboratory: গবেষণাগার
lack-noun: অভাব
ladder: মই
lake: হ্রদ
landlady: বাড়িওয়ালি
landlord: বাড়িওয়ালা
language: ভাষা
lap: কোল
laptop: ল্যাপটপ
lawyer: উকিল
leak-noun: ফুটো
lease: ভাড়ার চুক্তি
lecture: বক্তৃতা
lesson: ক্লাস
letter: চিঠি
lettuce: লেটুস
library: লাইব্রেরি
life: জীবন
light: আলো
light-lamp: বাতি
lighting: আলোর ব্যবস্থা
likelihood: সম্ভাবনা
list: তালিকা
loan: ঋণ
logo: লোগো
loss: ক্ষতি
luck: ভাগ্য
luggage: মালপত্র
malfunction: ত্রুটি
malice: বিদ্বেষ
man: লোক
manager: ম্যানেজার
manufacturer: প্রস্তুতকারক
manuscript: পাণ্ডুলিপি
map: ম্যাপ
marathon: ম্যারাথন
mark: দাগ
market: বাজার
marriage: সংসার
masterpiece: মাস্টারপিস
material: উপকরণ
matter: বিষয়
meadow: তৃণভূমি
meal: খাবার
meaning: মানে
meat: মাংস
mechanic: মেকানিক
mechanism: যন্ত্র
medal: পদক
medication: ওষুধ
medicine: ওষুধ
meeting: মিটিং
melody: সুর
memory: স্মৃতিশক্তি
memory-recollection: স্মৃতি
menu: মেনু
merger: একীভূত হওয়া
merit: গুণ
message: মেসেজ
method: পদ্ধতি
methodology: গবেষণাপদ্ধতি
microscope: মাইক্রোস্কোপ
middle: মাঝখান
midnight: মাঝরাত
milk: দুধ
mill: আটাকল
millionaire: কোটিপতি
mind: মন
minute: মিনিট
mirror: আয়না
mistake: ভুল
misunderstanding: ভুল বোঝাবুঝি
mixture: মিশ্রণ
model-original: আদল
moment: মুহূর্ত
monday: সোমবার
money: টাকা
month: মাস
moonlight: জ্যোৎস্না
morning: সকাল
mother: মা
motorcycle: মোটরসাইকেল
mountain: পাহাড়
mountaineer: পর্বতারোহী
mouse: ইঁদুর
mouth: মুখ
movie: সিনেমা
museum: জাদুঘর
mushroom: মাশরুম
music: গান
musical-instrument: বাদ্যযন্ত্র
mystery: রহস্য
name: নাম
nap: হালকা ঘুম
necessity: প্রয়োজন
necklace: হার
neighbor: প্রতিবেশী
neighborhood: পাড়া
news: খবর
newspaper: পত্রিকা
night: রাত
noise: শব্দ
noon: দুপুর
north: উত্তর
nose: নাক
nostalgia: স্মৃতিকাতরতা
note: চিরকুট
novel: উপন্যাস
number: নম্বর
nurse: নার্স
object: বস্তু
obligation: দায়িত্ব
ocean: সমুদ্র
offer-noun: প্রস্তাব
office: অফিস
old-age: বার্ধক্য
older-brother: বড় ভাই
olive: জলপাই
onion: পেঁয়াজ
opinion: মতামত
optimist: আশাবাদী
option: বিকল্প
orchard: ফলের বাগান
orchestra: অর্কেস্ট্রা
origin: উৎস
outcome: ফলাফল
outset: শুরু
outside: বাহির
owl: প্যাঁচা
package: পার্সেল
page: পৃষ্ঠা
pain: ব্যথা
painting: ছবি
pan: কড়াই
pancake: প্যানকেক
panorama: দৃশ্য
parasite: পরজীবী
parent: বাবা-মা
park: পার্ক
parrot: টিয়া
part: অংশ
participant: অংশগ্রহণকারী
party: পার্টি
party-contract: পক্ষ
passenger: যাত্রী
passport: পাসপোর্ট
past-noun: অতীত
pasta: পাস্তা
path: পথ
patience: ধৈর্য
patient: রোগী
payment: পেমেন্ট
peach: পিচ
peanut: চিনাবাদাম
pear: নাশপাতি
peasant: কৃষক
pedestrian: পথচারী
pencil: পেনসিল
peninsula: উপদ্বীপ
pension: পেনশন
people: মানুষ
person: ব্যক্তি
pessimist: নৈরাশ্যবাদী
pharmacy: ফার্মেসি
philanthropist: দানবীর
phone: ফোন
photo: ছবি
piano: পিয়ানো
picnic: পিকনিক
pie: পাই
piece: টুকরো
pigeon: কবুতর
pill: ট্যাবলেট
pine-tree: পাইনগাছ
pineapple: আনারস
pizza: পিৎজা
place: জায়গা
plan: পরিকল্পনা
plane: বিমান
planet: গ্রহ
plant: গাছ
plastic: প্লাস্টিক
plate: প্লেট
platform: প্ল্যাটফর্ম
plumber: কলমিস্ত্রি
plumbing: পানির লাইন
population: জনসংখ্যা
porch: বারান্দা
portrait: প্রতিকৃতি
possibility: সম্ভাবনা
postcard: পোস্টকার্ড
posterity: ভবিষ্যৎ প্রজন্ম
pot: হাঁড়ি
potato: আলু
precision: সূক্ষ্মতা
preconception: পূর্বধারণা
predecessor: পূর্বসূরি
presentation: প্রেজেন্টেশন
price: দাম
printer: প্রিন্টার
prize: পুরস্কার
problem: সমস্যা
procedure: প্রক্রিয়া
profession: পেশা
professional-noun: পেশাদার
professor: অধ্যাপক
profit: মুনাফা
profitability: মুনাফা
progress: অগ্রগতি
project: প্রকল্প
proof: প্রমাণ
proposal: প্রস্তাব
proposition: প্রস্তাব
publisher: প্রকাশক
pumpkin: মিষ্টিকুমড়া
puppy: কুকুরছানা
purpose: উদ্দেশ্য
qualm: দ্বিধা
queen: রানি
question: প্রশ্ন
radiator: রেডিয়েটর
rain: বৃষ্টি
rainbow: রংধনু
raincoat: রেইনকোট
reader: পাঠক
reason: কারণ
reassurance: ভরসা
receipt: রসিদ
recipe: রেসিপি
recluse: নিভৃতচারী
reconciliation: মিটমাট
refrigerator: ফ্রিজ
refund: টাকা ফেরত
region: অঞ্চল
remark: মন্তব্য
remorse: অনুশোচনা
removal: অপসারণ
rent-noun: ভাড়া
repair-noun: মেরামত
report: রিপোর্ট
reproach: অনুযোগ
requirement: চাহিদা
research: গবেষণা
researcher: গবেষক
resemblance: মিল
reservation: বুকিং
resident: বাসিন্দা
resilience: মনের জোর
resource: সম্পদ
restaurant: রেস্তোরাঁ
restoration: সংস্কার
restroom: টয়লেট
result: ফলাফল
rice: ভাত
rift: ফাটল
right-entitlement: অধিকার
ring: আংটি
risk: ঝুঁকি
river: নদী
road: রাস্তা
rock: পাথর
room: ঘর
roommate: রুমমেট
route: পথ
routine: রুটিন
rug: কার্পেট
rule: নিয়ম
rumor: গুজব
runner: দৌড়বিদ
sacrifice: ত্যাগ
safety: নিরাপত্তা
sailor: নাবিক
salad: সালাদ
salary: বেতন
sale: বিক্রি
salt: লবণ
sample: নমুনা
sandal: স্যান্ডেল
sandwich: স্যান্ডউইচ
sarcasm: বিদ্রূপ
saturday: শনিবার
sauce: সস
savings: সঞ্চয়
scarf: মাফলার
schedule: সময়সূচি
scholarship: বৃত্তি
school: স্কুল
science: বিজ্ঞান
scientist: বিজ্ঞানী
scooter: স্কুটার
screenplay: চিত্রনাট্য
seat: সিট
second-time: সেকেন্ড
seed: বীজ
seedling: চারা
seller: বিক্রেতা
seminar: সেমিনার
sequel: পরের পর্ব
service-transport: চলাচল
setback: ধাক্কা
shame: লজ্জা
share-stock: শেয়ার
shelf: তাক
shift: শিফট
ship: জাহাজ
shirt: শার্ট
shoe: জুতা
shoelace: জুতার ফিতা
shower: শাওয়ার
side: পাশ
side-effect: পার্শ্বপ্রতিক্রিয়া
silence: নীরবতা
silhouette: অবয়ব
simplicity: সরলতা
situation: পরিস্থিতি
sketch: স্কেচ
sketchbook: আঁকার খাতা
sleep-noun: ঘুম
slice: টুকরো
smell-noun: গন্ধ
smile-noun: হাসি
snail: শামুক
snowstorm: তুষারঝড়
soap: সাবান
soccer: ফুটবল
sofa: সোফা
soil: মাটি
solitude: নির্জনতা
solution: সমাধান
son: ছেলে
song: গান
sorrow: দুঃখ
soul: আত্মা
soup: স্যুপ
south: দক্ষিণ
souvenir: স্যুভেনির
species: প্রজাতি
specimen: নমুনা
speech: বক্তৃতা
spelling: বানান
spice: মসলা
spider: মাকড়সা
spontaneity: স্বতঃস্ফূর্ততা
spoon: চামচ
spoonful: চামচ
spring: বসন্ত
stain: দাগ
staircase: সিঁড়ি
stairs: সিঁড়ি
stamina: দম
star: আকাশের তারা
state: অবস্থা
station: স্টেশন
steel: ইস্পাত
stew: ঝোল
stomachache: পেটব্যথা
store: দোকান
storm: ঝড়
story: গল্প
stove: চুলা
stranger: অচেনা মানুষ
street: রাস্তা
strength: শক্তি
stress: মানসিক চাপ
strong-point: গুণ
student: ছাত্র
studio: স্টুডিও
study-noun: গবেষণা
subordinate: অধীনস্থ
subsidy: অনুদান
subtitle: সাবটাইটেল
suburb: শহরতলি
success: সাফল্য
sugar: চিনি
suit: স্যুট
suitcase: স্যুটকেস
summer: গ্রীষ্ম
summit: চূড়া
sunday: রবিবার
sunrise: সূর্যোদয়
sunset: সূর্যাস্ত
supplier: সরবরাহকারী
suspension: বন্ধ থাকা
sweater: সোয়েটার
synopsis: সারসংক্ষেপ
table: টেবিল
tactic: কৌশল
talent: প্রতিভা
task: কাজ
taxi: ট্যাক্সি
tea: চা
teacher: শিক্ষক
tear: চোখের পানি
technical-drawing: নকশা
telescope: টেলিস্কোপ
temptation: প্রলোভন
tenacity: অধ্যবসায়
tenant: ভাড়াটিয়া
tennis: টেনিস
terms: শর্ত
terrace: ছাদ
terrain: ভূখণ্ড
theater: থিয়েটার
theory: তত্ত্ব
thermometer: থার্মোমিটার
thesis: থিসিস
thief: চোর
thing: জিনিস
thirst: পিপাসা
ticket: টিকিট
tide: জোয়ার
time: সময়
time-occasion: বার
times-period: সময়
timidity: লাজুক স্বভাব
tomato: টমেটো
tone: সুর
top: চূড়া
tourist: পর্যটক
towel: তোয়ালে
town: শহর
traffic: যানজট
traffic-light: সিগন্যাল
train: ট্রেন
tram: ট্রাম
traveler: পথিক
tree: গাছ
trifle: তুচ্ছ ব্যাপার
trip: সফর
truck: ট্রাক
trust-noun: আস্থা
truth: সত্যি কথা
tuesday: মঙ্গলবার
tulip: টিউলিপ
tunnel: টানেল
umbrella: ছাতা
university: বিশ্ববিদ্যালয়
use-benefit: লাভ
vaccine: টিকা
valley: উপত্যকা
value: মূল্য
van: ভ্যান
vase: ফুলদানি
vegetable: সবজি
vegetation: গাছপালা
ventilation: বাতাস চলাচল
verge: দ্বারপ্রান্ত
vicinity: আশপাশ
village: গ্রাম
villager: গ্রামবাসী
vinegar: সিরকা
violet: ভায়োলেট
violin: বেহালা
virtuoso: ওস্তাদ
visa: ভিসা
visit-noun: দেখা করতে আসা
visitor: দর্শনার্থী
voice: গলা
volcano: আগ্নেয়গিরি
volunteer: স্বেচ্ছাসেবক
wage: মজুরি
wait-noun: অপেক্ষা
waiter: ওয়েটার
walk-noun: হাঁটাহাঁটি
wallet: মানিব্যাগ
warning: সতর্কবাণী
washing-machine: ওয়াশিং মেশিন
watch-noun: ঘড়ি
water: পানি
waterfall: ঝরনা
waterfront: পানির ধার
wave: ঢেউ
way: উপায়
way-route: পথ
website: ওয়েবসাইট
wedding: বিয়ে
wedding-dress: বিয়ের পোশাক
weed: আগাছা
week: সপ্তাহ
whale: তিমি
wheat: গম
wife: স্ত্রী
wildflower: বুনোফুল
wind: বাতাস
window: জানালা
winner: বিজয়ী
winter: শীত
woman: মহিলা
wood: কাঠ
word: শব্দ
work-noun: কাজ
worker: শ্রমিক
workshop: ওয়ার্কশপ
world: পৃথিবী
wound: ক্ষত
wrist: কবজি
writer: লেখক
yacht: ইয়ট
year: বছর
yoga: যোগব্যায়াম
younger-sister: ছোট বোন
youth: যৌবন
zoology: প্রাণিবিদ্যা
able: সক্ষম
absurd: উদ্ভট
accustomed: অভ্যস্ত
additional: অতিরিক্ত
affordable: সাশ্রয়ী
afraid: ভীত
aghast: হতভম্ব
allergic: অ্যালার্জিগ্রস্ত
alone: একা
ancient: প্রাচীন
annual: বার্ষিক
antique: পুরোনো আমলের
apprehensive: শঙ্কিত
arduous: কষ্টসাধ্য
asleep: ঘুমন্ত
astonished: বিস্মিত
austere: নিরাভরণ
averse: অনাগ্রহী
bad: খারাপ
beautiful: সুন্দর
big: বড়
black: কালো
blue: নীল
brave: সাহসী
bright: আলোকিত
brown: বাদামি
bureaucratic: আমলাতান্ত্রিক
busy: ব্যস্ত
callous: নির্মম
candid: খোলামেলা
certain: নিশ্চিত
cheap: সস্তা
chilly: ঠান্ডা
clean: পরিষ্কার
clear: স্পষ্ট
close-adj: ঘনিষ্ঠ
closed: বন্ধ
coastal: উপকূলীয়
cognitive: বুদ্ধিবৃত্তিক
cold: ঠান্ডা
comfortable: আরামদায়ক
conciliatory: নরম
conscientious: একনিষ্ঠ
contemporary: সমকালীন
contractual: চুক্তিগত
convenient: সুবিধাজনক
convinced: নিশ্চিত
correct: সঠিক
counterproductive: হিতে বিপরীত
cozy: আরামদায়ক
credible: বিশ্বাসযোগ্য
crowded: ভিড়ে ঠাসা
curious: কৌতূহলী
cynical: সন্দেহপ্রবণ
daily: রোজকার
dangerous: বিপজ্জনক
daunting: দুঃসাধ্য
dear: প্রিয়
delicious: মজার
delighted: খুব খুশি
demanding: খুঁতখুঁতে
dense: ঘন
derelict: জরাজীর্ণ
detailed: বিস্তারিত
detrimental: ক্ষতিকর
different: আলাদা
difficult: কঠিন
disparaging: অপমানজনক
distant: দূরের
dry: শুষ্ক
durable: টেকসই
easy: সহজ
eccentric: খামখেয়ালি
elaborate: জমকালো
elated: উচ্ছ্বসিত
elderly: বয়স্ক
elegant: পরিপাটি
embarrassed: বিব্রত
eminent: বিশিষ্ট
empty: খালি
energetic: চটপটে
enormous: বিশাল
entitled: অধিকারী
ephemeral: ক্ষণস্থায়ী
ethical: নৈতিক
exhausted: ভীষণ ক্লান্ত
exhausting: ক্লান্তিকর
expensive: দামি
experienced: অভিজ্ঞ
extra: বাড়তি
fake: নকল
familiar: চেনা
famous: বিখ্যাত
fascinating: আকর্ষণীয়
faulty: ত্রুটিপূর্ণ
favorite: প্রিয়
ferocious: হিংস্র
financial: আর্থিক
fine-acceptable: চলনসই
first: প্রথম
fixed: বাঁধা
flexible: নমনীয়
forgetful: ভুলোমনা
forlorn: বিষণ্ন
formal: আনুষ্ঠানিক
former-first: প্রথমটা
formidable: বিরাট
free-of-charge: ফ্রি
fresh: টাটকা
fried: ভাজা
full: ভরা
furious: ক্ষিপ্ত
future-adj: ভবিষ্যৎ
generous: উদার
gentle: মৃদু
genuine: সত্যিকারের
glad: খুশি
gloomy: মনমরা
good: ভালো
great-degree: বড়
green: সবুজ
haphazard: এলোমেলো
happy: খুশি
harmless: নিরীহ
haughty: অহংকারী
heavy: ভারী
heavy-intense: প্রবল
helpful: কাজের
heroic: বীর
high: উঁচু
horrible: জঘন্য
hostile: বৈরী
hot: গরম
huge: বিপুল
human: মানবীয়
hungry: ক্ষুধার্ত
icy: কনকনে
immense: অসীম
impeccable: নিখুঁত
imperceptible: অতি সূক্ষ্ম
impossible: অসম্ভব
independent: নিরপেক্ষ
indignant: ক্ষুব্ধ
inexcusable: অমার্জনীয়
infallible: অভ্রান্ত
ingenious: অভিনব
inscrutable: রহস্যময়
insensitive: বেফাঁস
insightful: অন্তর্দৃষ্টিপূর্ণ
ironic: পরিহাসের
isolated: বিচ্ছিন্ন
knowledgeable: জ্ঞানী
large: বড়
last: শেষ
last-previous: গত
lasting: দীর্ঘস্থায়ী
late: দেরি
latter: দ্বিতীয়টা
lazy: অলস
likely: সম্ভাব্য
limitless: অফুরন্ত
local: স্থানীয়
lonely: নিঃসঙ্গ
long: দীর্ঘ
lost: পথহারা
loud: জোরালো
low: নিচু
ludicrous: হাস্যকর
lyrical: কাব্যিক
magnanimous: উদার
magnificent: চমৎকার
main: মূল
married: বিবাহিত
meager: সামান্য
medieval: মধ্যযুগীয়
melancholy: করুণ
meteorological: আবহাওয়ার
methodical: পদ্ধতিগত
meticulous: নিখুঁত
mild: হালকা
mistaken: ভুল
modern: আধুনিক
modest-small: সামান্য
monotonous: একঘেয়ে
monthly: মাসিক
naive: বোকা
narrow: সরু
near-adj: কাছের
necessary: প্রয়োজনীয়
negligible: নগণ্য
new: নতুন
next: আগামী
nice: সুন্দর
noisy: কোলাহলপূর্ণ
numb: অবশ
obliged: বাধ্য
offended: মনঃক্ষুণ্ন
old: পুরোনো
only-adj: একমাত্র
optimistic: আশাবাদী
opulent: রাজকীয়
orange-color: কমলা
ornate: নকশাদার
outmoded: সেকেলে
painstaking: অক্লান্ত
paramount: সবার ওপরে
perceptive: বিচক্ষণ
perfect: নিখুঁত
phenomenal: অভাবনীয়
plain: সাদামাটা
plausible: বিশ্বাসযোগ্য
pleasant: মনোরম
poisonous: বিষাক্ত
popular: জনপ্রিয়
possible: সম্ভব
precious: মূল্যবান
prestigious: নামকরা
profound: গভীর
prohibitive: সাধ্যের বাইরে
prone: প্রবণ
proud: গর্বিত
public: প্রকাশ্য
punctual: সময়নিষ্ঠ
quiet: শান্ত
rare: বিরল
raw: কাঁচা
ready: তৈরি
realistic: বাস্তবসম্মত
reasonable: ন্যায্য
red: লাল
refreshing: প্রাণজুড়ানো
regular: নিয়মিত
reliable: নির্ভরযোগ্য
relieved: নিশ্চিন্ত
remarkable: অসাধারণ
resounding: তুমুল
retired: অবসরপ্রাপ্ত
rickety: নড়বড়ে
right-person: ঠিক
rural: গ্রামের
safe: নিরাপদ
salty: নোনতা
same: একই
sarcastic: ব্যঙ্গাত্মক
satisfied: সন্তুষ্ট
scared: ভীত
second: দ্বিতীয়
sedentary: বসে করার
sensible: বিচক্ষণ
sentimental: আবেগপ্রবণ
serious: গুরুতর
sharp: ধারালো
short: ছোট
sick: অসুস্থ
small: ছোট
smooth: মসৃণ
soft: নরম
solar: সৌর
sole: একমাত্র
solitary: নিঃসঙ্গ
spacious: বড়সড়
spare: বাড়তি
special: বিশেষ
spicy: ঝাল
spontaneous: স্বতঃস্ফূর্ত
steep: খাড়া
still-motionless: স্থির
strange: অদ্ভুত
stray: বেওয়ারিশ
stressful: চাপের
strict: কড়া
stringent: কঠোর
structural: কাঠামোগত
stuffy: গুমোট
suburban: শহরতলির
superficial: ভাসা-ভাসা
superfluous: অপ্রয়োজনীয়
surprised: অবাক
tacit: নীরব
tactful: সংযত
talented: প্রতিভাবান
tall: লম্বা
technical: কারিগরি
tedious: বিরক্তিকর
third: তৃতীয়
thoughtful: বিবেচক
timid: লাজুক
tiny: ছোট্ট
tired: ক্লান্ত
touched: অভিভূত
tranquil: নিরিবিলি
treacherous: বিপজ্জনক
true: সত্যি
unable: অক্ষম
unaware: অসচেতন
uncanny: অবিশ্বাস্য
unemployed: বেকার
unequivocal: দ্ব্যর্থহীন
unexpected: অপ্রত্যাশিত
unlikely: অসম্ভাব্য
unnerving: অস্বস্তিকর
unusual: অস্বাভাবিক
upset: মন খারাপ
urban: শহরের
urgent: জরুরি
useful: কাজের
useless: বাজে
warm: গরম
wary: সতর্ক
wealthy: ধনী
well-paid: মোটা বেতনের
white: সাদা
whole: পুরো
wild: বুনো
wise: বিচক্ষণ
wooden: কাঠের
worth: যোগ্য
young: তরুণ
abroad: বিদেশে
admittedly: মানছি
again: আবার
ahead: এগিয়ে
all-the-more: আরও বেশি
almost: প্রায়
already: এর মধ্যেই
always: সবসময়
anyway: এমনিতেও
at-first: প্রথম দিকে
at-least: অন্তত
at-that-time: তখন
away: দূরে
back: ফেরত
barely: কোনোমতে
beforehand: আগেই
bravely: সাহস করে
by-mistake: ভুল করে
calmly: শান্তভাবে
carefully: সাবধানে
clearly: স্পষ্ট করে
completely: সম্পূর্ণ
confidently: আত্মবিশ্বাসের সঙ্গে
constantly: সারাক্ষণ
correctly: ঠিকভাবে
desperately: মরিয়া হয়ে
differently: অন্যভাবে
diligently: নিষ্ঠার সঙ্গে
earlier: আগে
early: আগে
easily: সহজে
enormously: ভীষণ
entirely: পুরোপুরি
eventually: শেষ পর্যন্ত
ever: কখনো
everywhere: সব জায়গায়
exactly: ঠিক
far: দূরে
fiercely: প্রাণপণে
finally: অবশেষে
first-adv: প্রথমে
first-time: প্রথমবার
fluently: অনর্গল
for-free: বিনা পয়সায়
formerly: একসময়
frankly: সত্যি বলতে
generally: সাধারণত
generously: উদারভাবে
gently: আস্তে আস্তে
gladly: সানন্দে
happily: মনের সুখে
hard-adv: খুব খেটে
hardly: সবে
hardly-ironic: মোটেই না
heavily: মুষলধারে
here: এখানে
high-adv: উঁচুতে
hysterically: পাগলের মতো
immediately: সঙ্গে সঙ্গে
in-detail: বিস্তারিতভাবে
in-person: সশরীরে
incidentally: প্রসঙ্গত
indefinitely: অনির্দিষ্টকালের জন্য
inside-adv: ভেতরে
instinctively: কিছু না ভেবেই
irrevocably: চিরতরে
just: এইমাত্র
last-night: গত রাতে
late-adv: দেরিতে
later: পরে
legally: আইনত
long-ago: অনেক আগে
long-time: অনেক দিন
loudly: জোরে
necessarily: অবশ্যই
nervously: ভয়ে ভয়ে
never: কখনো না
nevertheless: তবু
normally: সাধারণত
notoriously: কুখ্যাতভাবে
now: এখন
of-course: অবশ্যই
often: প্রায়ই
on-reflection: ভেবে দেখলে
on-time: সময়মতো
once: একবার
once-formerly: একসময়
one-day: একদিন
online: অনলাইনে
outdoors: খোলা জায়গায়
outside-adv: বাইরে
overnight: এক রাতেই
patiently: ধৈর্য ধরে
perhaps: হয়তো
precisely: ঠিক
probably: সম্ভবত
proudly: গর্ব করে
quickly: তাড়াতাড়ি
quietly: আস্তে
quite-possibly: হতেই পারে
rarely: খুব কমই
rather: বেশ
really: সত্যিই
reluctantly: অনিচ্ছা সত্ত্বেও
respectively: যথাক্রমে
right-direction: ডানে
secretly: গোপনে
seldom: কদাচিৎ
significantly: উল্লেখযোগ্যভাবে
silently: চুপচাপ
simply: স্রেফ
slightly: একটু
slowly: ধীরে
smugly: আত্মতৃপ্তির সঙ্গে
sometimes: মাঝে মাঝে
somewhat: কিছুটা
soon: শিগগিরই
still: এখনো
substantially: অনেকটাই
suddenly: হঠাৎ
sufficiently: যথেষ্ট
surreptitiously: লুকিয়ে লুকিয়ে
terribly: ভীষণ
there: সেখানে
today: আজ
together: একসঙ্গে
tomorrow: আগামীকাল
tonight: আজ রাতে
twice: দুবার
unfortunately: দুর্ভাগ্যবশত
unusually: অস্বাভাবিক
upstairs: ওপরতলায়
usually: সাধারণত
warmly: আন্তরিকভাবে
well: ভালো
wholly: একেবারে
wistfully: করুণ চোখে
yesterday: গতকাল
yet: এখনো
