mia: Μία
ms-novak: κυρία Νόβακ
nina: Νίνα
sara: Σάρα
leo: Λέο
mr-silva: κύριος Σίλβα
omar: Ομάρ
tom: Τομ
cairo: το Κάιρο
canada: ο Καναδάς
india: η Ινδία
paris: το Παρίσι
tokyo: το Τόκιο
a-few: μερικοί
a-little: λίγο
about: για
about-to: έτοιμος να
across: από άκρη σε άκρη
after: μετά
against: ενάντια
ago: πριν από
all: όλος
along: κατά μήκος
also: επίσης
although: αν και
among: ανάμεσα
and: και
any: οποιοσδήποτε
anyone: κανείς
anything: οτιδήποτε
anything-but: κάθε άλλο παρά
around: γύρω
as: ως
as-if: σαν να
as-long-as: αρκεί να
as-soon-as: μόλις
at: σε
because: επειδή
because-of: εξαιτίας
before: πριν
behind: πίσω από
between: ανάμεσα
both: και οι δύο
but: αλλά
but-rather: αλλά
by: από
congratulations: συγχαρητήρια
despite: παρά
down: κάτω
during: κατά τη διάρκεια
each-other: ο ένας τον άλλον
eight: οκτώ
either: είτε
enough: αρκετά
even: ακόμα και
even-if: ακόμα κι αν
every: κάθε
everyone: όλοι
everything: όλα
excuse-me: με συγχωρείτε
far-from: κάθε άλλο παρά
few: λίγοι
five: πέντε
for: για
for-duration: για
forty: σαράντα
four: τέσσερα
from: από
he: αυτός
her: της
his: του
how: πώς
how-long: πόσο καιρό
how-many: πόσοι
how-much: πόσο
however: όμως
i: εγώ
if: αν
in: σε
in-accordance-with: σύμφωνα με
in-case: σε περίπτωση που
in-front: μπροστά
in-terms-of: ως προς
in-view-of: λαμβάνοντας υπόψη
instead-of: αντί
into: μέσα σε
it: αυτό
its: του
judging-by: κρίνοντας από
just-as: όπως
least: το λιγότερο
less: λιγότερο
let-alone: πόσο μάλλον
like-similar: σαν
little-amount: λίγο
many: πολλοί
million: εκατομμύριο
more: περισσότερο
most: ο πιο
much: πολύ
my: μου
near: κοντά
neither: ούτε
next-to: δίπλα
nine: εννιά
no: όχι
no-matter: όσο κι αν
no-sooner: πριν καλά καλά
nobody: κανείς
none: καθόλου
nor: ούτε
not: δεν
nothing: τίποτα
oclock: η ώρα
of: του, της
on: πάνω σε
on-condition-that: με τον όρο
one: ένας
one-general: κανείς
only: μόνο
or: ή
other: άλλος
otherwise: αλλιώς
our: μας
out: έξω
outside-of: έξω από
over: πάνω από
owing-to: λόγω
own: δικός
please: παρακαλώ
plenty: μπόλικος
provided-that: με την προϋπόθεση
self: ο εαυτός
several: αρκετοί
she: αυτή
since: από
six: έξι
so: οπότε
so-degree: τόσο
so-that: για να
some: μερικοί
someone: κάποιος
something: κάτι
sorry: συγγνώμη
such: τέτοιος
ten: δέκα
than: από
thank-you: ευχαριστώ
that: εκείνος
that-clause: ότι
their: τους
then: τότε
they: αυτοί
thirty: τριάντα
this: αυτός
three: τρία
through: μέσα από
throughout: σε όλη τη διάρκεια
thus: έτσι
to: σε
too: υπερβολικά
toward: προς
twelve: δώδεκα
twenty: είκοσι
two: δύο
under: κάτω από
unless: εκτός αν
until: μέχρι
up: πάνω
very: πολύ
we: εμείς
what: τι
whatever: ό,τι
when: πότε
when-link: όταν
where: πού
where-from: από πού
where-link: όπου
where-to: προς τα πού
whereas: ενώ
wherever: όπου κι αν
whether: αν
which: ποιος
whichever: όποιος
while: ενώ
who: ποιος
whoever: όποιος
whose: τίνος
whose-link: του οποίου
why: γιατί
with: με
with-all-due-respect: με όλο τον σεβασμό
with-regard-to: σχετικά με
within: μέσα σε
without: χωρίς
yes: ναι
you: εσύ
you-plural: εσείς
your: σου
abhor: απεχθάνομαι
accept: δέχομαι
accrue: συσσωρεύομαι
act: ενεργώ
add: προσθέτω
adhere: τηρώ
admire: θαυμάζω
admit: παραδέχομαι
adore: λατρεύω
affect: επηρεάζω
afford: αντέχω οικονομικά
agree-consent: δέχομαι
alleviate: ανακουφίζω
allot: διαθέτω
analyze: αναλύω
announce: ανακοινώνω
answer: απαντάω
apologize: ζητάω συγγνώμη
appear: εμφανίζομαι
appreciate: εκτιμώ
argue: μαλώνω
arise: προκύπτω
arrest: συλλαμβάνω
arrive: φτάνω
ask: ρωτάω
ask-for: ζητάω
ask-request: ζητάω
attack: επιτίθεμαι
attend: παρευρίσκομαι
attract: τραβάω
automate: αυτοματοποιώ
avoid: αποφεύγω
babysit: κρατάω το παιδί
bake: ψήνω
bark: γαβγίζω
be: είμαι
become: γίνομαι
beg: ικετεύω
begin: αρχίζω
believe: πιστεύω
belong: ανήκω
bequeath: κληροδοτώ
blame: κατηγορώ
blow: φυσάω
boil: βράζω
book-verb: κάνω κράτηση
borrow: δανείζομαι
break-down: χαλάω
break-intransitive: σπάω
bring: φέρνω
brood: συλλογίζομαι
build: χτίζω
burn: καίω
burn-intransitive: καίγομαι
buy: αγοράζω
call: τηλεφωνώ
call-name: αποκαλώ
calm-verb: ηρεμώ
can: μπορώ
cancel: ακυρώνω
carry: κουβαλάω
catch: πιάνω
catch-fire: παίρνω φωτιά
catch-transport: προλαβαίνω
cause: προκαλώ
celebrate: γιορτάζω
change: αλλάζω
change-intransitive: αλλάζω
change-mind: αλλάζω γνώμη
charge-battery: φορτίζω
cheat-swindle: εξαπατώ
check: ελέγχω
chew: μασάω
choose: διαλέγω
chop: ψιλοκόβω
clap: χειροκροτώ
clean-verb: καθαρίζω
clear-disperse: διαλύομαι
climb: ανεβαίνω
close: κλείνω
clutch: σφίγγω
collaborate: συνεργάζομαι
collect: μαζεύω
collide: συγκρούομαι
come: έρχομαι
commute: πηγαινοέρχομαι
compare: συγκρίνω
complain: παραπονιέμαι
complicate: περιπλέκω
comply: συμμορφώνομαι
concede: αναγνωρίζω
concentrate: συγκεντρώνομαι
conclude: συμπεραίνω
condone: ανέχομαι
confess: ομολογώ
confide: εκμυστηρεύομαι
confirm: επιβεβαιώνω
confuse-mix-up: μπερδεύω
consider: εξετάζω
consider-regard: θεωρώ
consult: συμβουλεύομαι
contain: περιέχω
continue: συνεχίζω
cook: μαγειρεύω
cooperate: συνεργάζομαι
cost: κοστίζω
cough: βήχω
crawl: σέρνομαι
create: δημιουργώ
creep: προχωράω αθόρυβα
criticize: επικρίνω
cross: διασχίζω
cry: κλαίω
cut: κόβω
damage-verb: προκαλώ ζημιά
dance: χορεύω
daydream: ονειροπολώ
deceive: εξαπατώ
decide: αποφασίζω
decline: αρνούμαι
decorate: στολίζω
deliver: παραδίδω
demand: απαιτώ
demolish: κατεδαφίζω
depend: εξαρτώμαι
deprive: στερώ
descend: κατεβαίνω
describe: περιγράφω
design-verb: σχεδιάζω
destroy: καταστρέφω
die: πεθαίνω
diminish: λιγοστεύω
dine: δειπνώ
disappear: εξαφανίζομαι
discover: ανακαλύπτω
discuss: συζητάω
disperse: σκορπίζω
do: κάνω
donate: δωρίζω
draw: ζωγραφίζω
drink: πίνω
drive: οδηγώ
drown: πνίγομαι
dye: βάφω
eat: τρώω
ebb: υποχωρώ
echo-verb: αντηχώ
edit: επιμελούμαι
emulate: μιμούμαι
end-verb: τελειώνω
enter: μπαίνω
estimate: υπολογίζω
evoke: φέρνω στον νου
exaggerate: υπερβάλλω
examine: εξετάζω
excuse-verb: δικαιολογώ
exist: υπάρχω
exit: βγαίνω
expect: περιμένω
expire: λήγω
explain: εξηγώ
express: εκφράζω
fabricate: επινοώ
fail: αποτυγχάνω
fail-to: παραλείπω
fall: πέφτω
fall-asleep: αποκοιμιέμαι
fear-verb: φοβάμαι
feed: ταΐζω
feel: νιώθω
feign: προσποιούμαι
fight: παλεύω
finance-verb: χρηματοδοτώ
find: βρίσκω
finish: τελειώνω
finish-rank: τερματίζω
fish-verb: ψαρεύω
fit: ταιριάζω
fix: φτιάχνω
flatter: κολακεύω
flicker: τρεμοπαίζω
flourish: ευδοκιμώ
fluctuate: αυξομειώνομαι
fly: πετάω
follow: ακολουθώ
follow-advice: ακολουθώ
follow-logically: συνεπάγεται
forfeit: χάνω
forget: ξεχνάω
forgive: συγχωρώ
formulate: διατυπώνω
frown: συνοφρυώνομαι
fry: τηγανίζω
fulfill: εκπληρώνω
gasp: μου κόβεται η ανάσα
gather: μαζεύομαι
gaze: ατενίζω
get: παίρνω
giggle: χαχανίζω
give: δίνω
gnaw: ροκανίζω
go: πηγαίνω
go-out: βγαίνω
go-shopping: πάω για ψώνια
grab: αρπάζω
grow: αυξάνομαι
grow-up: μεγαλώνω
grumble: γκρινιάζω
haggle: παζαρεύω
hand-out: μοιράζω
hand-verb: δίνω
hang: κρέμομαι
happen: συμβαίνω
harm-verb: βλάπτω
hate: μισώ
have: έχω
hear: ακούω
help: βοηθάω
herald: προμηνύω
hesitate: διστάζω
hinder: εμποδίζω
hire: προσλαμβάνω
hit: χτυπάω
hold: κρατάω
hold-event: διοργανώνω
honk: κορνάρω
huddle: στριμώχνομαι
hug: αγκαλιάζω
hunt: κυνηγάω
hurt-injure: τραυματίζω
identify: εντοπίζω
ignore: αγνοώ
include: περιλαμβάνω
influence-verb: επηρεάζω
inherit: κληρονομώ
insist: επιμένω
inspire: εμπνέω
interrupt: διακόπτω
interview-verb: παίρνω συνέντευξη
invite: καλώ
iron-verb: σιδερώνω
itch: έχω φαγούρα
keep: κρατάω
keep-store: φυλάω
kiss: φιλάω
knit: πλέκω
know: ξέρω
know-person: ξέρω
lack: στερούμαι
lament: θρηνώ
land-verb: προσγειώνομαι
last-verb: διαρκώ
laugh: γελάω
lead-to: οδηγώ
learn: μαθαίνω
leave: φεύγω
leave-behind: αφήνω
leave-in-state: αφήνω
lend: δανείζω
let: αφήνω
lie: είμαι ξαπλωμένος
like: μου αρέσει
listen: ακούω
live: μένω
lock: κλειδώνω
look: κοιτάζω
look-for: ψάχνω
look-seem: δείχνω
lose: χάνω
lose-game: χάνω
love: αγαπάω
maintain: συντηρώ
make: φτιάχνω
manage: καταφέρνω
march-verb: προελαύνω
may: μπορεί
may-allowed: μπορώ
mean: σημαίνω
measure: μετράω
mediate: μεσολαβώ
meet: συναντάω
meet-satisfy: πληρώ
melt: λιώνω
mention: αναφέρω
misplace: παραπετάω
miss: χάνω
miss-event: χάνω
misunderstand: παρανοώ
move: κουνιέμαι
multiply: πληθαίνω
must: πρέπει
must-deduction: πρέπει
need: χρειάζομαι
neglect: παραμελώ
nod: γνέφω
notice: προσέχω
obey: υπακούω
offend: προσβάλλω
offer: προσφέρω
open: ανοίγω
order: παραγγέλνω
outweigh: υπερτερώ
overestimate: υπερεκτιμώ
oversee: επιβλέπω
own-verb: κατέχω
pack: πακετάρω
paint: βάφω
pass: περνάω
pass-exam: περνάω
pay: πληρώνω
peel: ξεφλουδίζω
perch: κουρνιάζω
pin-verb: καρφιτσώνω
plan-verb: σκοπεύω
play: παίζω
play-music: παίζω
plummet: κατρακυλάω
plunge: βουτάω
portray: απεικονίζω
postpone: αναβάλλω
pounce: χιμάω
pound-beat: χτυπάω δυνατά
practice-verb: εξασκούμαι
praise: επαινώ
prefer: προτιμώ
prepare: ετοιμάζω
press: πατάω
print: τυπώνω
prolong: παρατείνω
promise: υπόσχομαι
pronounce: προφέρω
protect: προστατεύω
prove: αποδεικνύω
provoke: προκαλώ
publish: εκδίδω
pull: τραβάω
push: σπρώχνω
put: βάζω
rain-verb: βρέχει
raise: σηκώνω
raise-question: θέτω
reach: φτάνω
read: διαβάζω
realize: συνειδητοποιώ
reassure: καθησυχάζω
rebuild: ξαναχτίζω
rebuke: επιπλήττω
receive: λαμβάνω
recognize: αναγνωρίζω
recommend: συνιστώ
reduce: μειώνω
refund-verb: επιστρέφω χρήματα
refuse: αρνούμαι
register: γράφομαι
regret: λυπάμαι
reject: απορρίπτω
relax: χαλαρώνω
rely: βασίζομαι
remain: παραμένω
remember: θυμάμαι
reminisce: αναπολώ
remove: αφαιρώ
renew: ανανεώνω
renovate: ανακαινίζω
rent-verb: νοικιάζω
repair: επισκευάζω
repay: εξοφλώ
reply: απαντάω
report-verb: αναφέρω
require: απαιτώ
rescue: σώζω
resent: ενοχλούμαι
resign: παραιτούμαι
respect-verb: σέβομαι
respond: απαντάω
return: επιστρέφω
revise: αναθεωρώ
ring-verb: χτυπάω
rise: αυξάνομαι
rub: τρίβω
ruin: καταστρέφω
rumble: βροντάω
run: τρέχω
run-away: το βάζω στα πόδια
rush-in: ορμάω μέσα
rustle: θροΐζω
sacrifice-verb: θυσιάζω
sail: πλέω
save: σώζω
save-economize: εξοικονομώ
save-money: αποταμιεύω
say: λέω
scrutinize: εξετάζω εξονυχιστικά
search: ψάχνω
search-through: ψάχνω
see: βλέπω
seem: φαίνομαι
sell: πουλάω
send: στέλνω
serve: σερβίρω
set-clock: ρυθμίζω
share: μοιράζομαι
shave: ξυρίζομαι
shimmer: λαμπυρίζω
should: θα έπρεπε
shout: φωνάζω
show: δείχνω
shrink: μειώνομαι
sigh: αναστενάζω
sign: υπογράφω
sing: τραγουδάω
singe: καψαλίζω
sink-verb: βουλιάζω
sit: κάθομαι
sit-down: κάθομαι
skew: διαστρεβλώνω
sleep: κοιμάμαι
smell: μυρίζω
smile: χαμογελάω
snore: ροχαλίζω
solve: λύνω
sound-verb: ακούγομαι
speak: μιλάω
speculate: κάνω εικασίες
spend: ξοδεύω
spend-time: περνάω
sprout: φυτρώνω
squander: σπαταλάω
stand: στέκομαι
stand-up: σηκώνομαι
stare: κοιτάζω επίμονα
start: αρχίζω
stay: μένω
steal: κλέβω
step-verb: πατάω
stipulate: ορίζω
stir: ανακατεύω
stop: σταματάω
stop-doing: σταματάω
study: σπουδάζω
submit: υποβάλλω
subsidize: επιχορηγώ
substantiate: τεκμηριώνω
succeed: πετυχαίνω
succumb: υποκύπτω
suffer: υποφέρω
suffice: αρκώ
suggest: προτείνω
support: στηρίζω
survive: επιβιώνω
suspect: υποψιάζομαι
swap: ανταλλάσσω
sweep: σκουπίζω
swim: κολυμπάω
take: παίρνω
take-medicine: παίρνω
take-out: βγάζω
take-part: παίρνω μέρος
take-somewhere: πηγαίνω
take-time: παίρνω
take-transport: παίρνω
talk: μιλάω
taste-verb: δοκιμάζω
teach: διδάσκω
teem: βρίθω
tell: λέω
tell-instruct: λέω
tend: τείνω
test-verb: ελέγχω
thank: ευχαριστώ
think: νομίζω
throw: ρίχνω
tidy-verb: τακτοποιώ
tie: δένω
touch: αγγίζω
translate: μεταφράζω
travel: ταξιδεύω
treat-medically: θεραπεύω
trust: εμπιστεύομαι
try: προσπαθώ
try-on: δοκιμάζω
turn: στρίβω
turn-back: γυρίζω πίσω
turn-off: σβήνω
turn-out: αποδεικνύομαι
underestimate: υποτιμώ
understand: καταλαβαίνω
unpack: ξεπακετάρω
unplug: βγάζω από την πρίζα
unravel: ξεδιαλύνω
update: ενημερώνω
use: χρησιμοποιώ
value-verb: εκτιμώ
vanish: εξαφανίζομαι
vindicate: δικαιώνω
visit: επισκέπτομαι
wait: περιμένω
wake-up: ξυπνάω
walk: περπατάω
want: θέλω
warn: προειδοποιώ
wash: πλένω
waste: σπαταλάω
watch: βλέπω
weaken: αποδυναμώνω
wear: φοράω
whisper: ψιθυρίζω
win: κερδίζω
wish: εύχομαι
withdraw: αποσύρομαι
wonder: αναρωτιέμαι
work: δουλεύω
work-function: λειτουργώ
worry: ανησυχώ
worry-someone: ανησυχώ
write: γράφω
yawn: χασμουριέμαι
ability: η ικανότητα
accident: το ατύχημα
accountant: ο λογιστής
accuracy: η ακρίβεια
address: η διεύθυνση
admirer: ο θαυμαστής
advantage: το πλεονέκτημα
advertising: η διαφήμιση
advice: η συμβουλή
afternoon: το απόγευμα
agility: η ευκινησία
agreement: η συμφωνία
airline: η αεροπορική εταιρεία
airport: το αεροδρόμιο
alarm-clock: το ξυπνητήρι
amateur: ο ερασιτέχνης
amazement: η κατάπληξη
amount: η ποσότητα
animal: το ζώο
ankle: ο αστράγαλος
annex: το παράρτημα
anniversary: η επέτειος
anonymity: η ανωνυμία
answer-noun: η απάντηση
anthology: η ανθολογία
anthropology: η ανθρωπολογία
apartment: το διαμέρισμα
apology: η συγγνώμη
applause: το χειροκρότημα
apple: το μήλο
appliance: η συσκευή
applicant: ο αιτών
application: η αίτηση
appointment: το ραντεβού
apprentice: ο μαθητευόμενος
apprenticeship: η μαθητεία
april: ο Απρίλιος
aptitude: η κλίση
architect: ο αρχιτέκτονας
architecture: η αρχιτεκτονική
area: η περιοχή
argument-quarrel: ο καβγάς
armchair: η πολυθρόνα
army: ο στρατός
article: το άρθρο
artifact: το τεχνούργημα
artist: ο καλλιτέχνης
assistant: ο βοηθός
attention: η προσοχή
audience: το κοινό
authenticity: η γνησιότητα
author: ο συγγραφέας
back-body: η πλάτη
backpack: το σακίδιο
backup: το αντίγραφο ασφαλείας
bag: η τσάντα
baker: ο φούρναρης
bakery: ο φούρνος
balcony: το μπαλκόνι
bank: η τράπεζα
banker: ο τραπεζίτης
basement: το υπόγειο
basket: το καλάθι
bathroom: το μπάνιο
beach: η παραλία
beard: το μούσι
bed: το κρεβάτι
bedroom: η κρεβατοκάμαρα
bee: η μέλισσα
beginner: ο αρχάριος
beginning: η αρχή
behavior: η συμπεριφορά
bell: η καμπάνα
belongings: τα πράγματα
bench: το παγκάκι
beneficiary: ο δικαιούχος
bestseller: το μπεστ σέλερ
bicycle: το ποδήλατο
bill: ο λογαριασμός
biodiversity: η βιοποικιλότητα
biology: η βιολογία
birthday: τα γενέθλια
blanket: η κουβέρτα
blister: η φουσκάλα
boat: η βάρκα
body: το σώμα
bone: το κόκαλο
book: το βιβλίο
booking: η κράτηση
border: τα σύνορα
boss: το αφεντικό
bottle: το μπουκάλι
bottom: ο πάτος
bouquet: το μπουκέτο
bowl: το μπολ
box: το κουτί
bracelet: το βραχιόλι
branch: το κλαδί
bread: το ψωμί
breakfast: το πρωινό
brevity: η συντομία
bribe: η μίζα
bridge: η γέφυρα
brochure: το φυλλάδιο
budget: ο προϋπολογισμός
building: το κτίριο
burglar: ο διαρρήκτης
bus: το λεωφορείο
butter: το βούτυρο
button: το κουμπί
buyer: ο αγοραστής
cabbage: το λάχανο
cable: το καλώδιο
cafe: η καφετέρια
cake: η τούρτα
calamity: η συμφορά
calculation: ο υπολογισμός
campaign: η καμπάνια
candidate: ο υποψήφιος
candle: το κερί
canoe: το κανό
car: το αυτοκίνητο
carpenter: ο ξυλουργός
carrot: το καρότο
case: η περίπτωση
castle: το κάστρο
cat: η γάτα
cave: η σπηλιά
ceiling: το ταβάνι
celebrity: η διασημότητα
cellar: το υπόγειο
cello: το τσέλο
century: ο αιώνας
chair: η καρέκλα
change-noun: η αλλαγή
chapter: το κεφάλαιο
character-story: ο χαρακτήρας
cheese: το τυρί
cherry: το κεράσι
chess: το σκάκι
child: το παιδί
chimney: η καμινάδα
chocolate: η σοκολάτα
circle: ο κύκλος
claim-noun: ο ισχυρισμός
classroom: η τάξη
client: ο πελάτης
climate: το κλίμα
clinic: η κλινική
clock: το ρολόι
closet: η ντουλάπα
closing-time: το κλείσιμο
coal: ο άνθρακας
coast: η ακτή
coat: το παλτό
coffee: ο καφές
cold-noun: το κρύο
collaboration: η συνεργασία
collapse-noun: η κατάρρευση
colleague: ο συνάδελφος
collection: η συλλογή
color: το χρώμα
commodity: το εμπόρευμα
communication: η επικοινωνία
community: η κοινότητα
companionship: η συντροφιά
company: η εταιρεία
compensation: η αποζημίωση
competition: ο διαγωνισμός
complaint: το παράπονο
concern: το μέλημα
concert: η συναυλία
conductor: ο μαέστρος
conference: το συνέδριο
conference-room: η αίθουσα συσκέψεων
confidence: η αυτοπεποίθηση
conjecture: η εικασία
consternation: η ταραχή
constraint: ο περιορισμός
consultation: η διαβούλευση
contest: ο διαγωνισμός
contract: το συμβόλαιο
contractor: ο εργολάβος
cook-noun: ο μάγειρας
cookie: το μπισκότο
cooking: η μαγειρική
copy: το αντίγραφο
copy-imitation: το αντίγραφο
corner: η γωνία
corporation: ο όμιλος
correlation: η συσχέτιση
cost-noun: το κόστος
cottage: το εξοχικό
counsel: η συμβουλή
country: η χώρα
countryside: η εξοχή
course-direction: η πορεία
criterion: το κριτήριο
critic: ο κριτικός
criticism: η κριτική
crowd: το πλήθος
crumb: το ψίχουλο
cup: το φλιτζάνι
curator: ο επιμελητής
current-water: το ρεύμα
curtain: η κουρτίνα
customer: ο πελάτης
cyclist: ο ποδηλάτης
damage: η ζημιά
data: τα δεδομένα
date: η ημερομηνία
daughter: η κόρη
dawn: τα ξημερώματα
day: η μέρα
daytime: η μέρα
debt: το χρέος
decade: η δεκαετία
deceit: η εξαπάτηση
decision: η απόφαση
degree: ο βαθμός
delay: η καθυστέρηση
delivery: η παράδοση
demolition: η κατεδάφιση
dentist: ο οδοντίατρος
deposit: η προκαταβολή
derision: ο χλευασμός
desert: η έρημος
design: το σχέδιο
desire: η επιθυμία
desk: το γραφείο
dessert: το γλυκό
diagram: το διάγραμμα
difference: η διαφορά
dinner: το δείπνο
diploma: το πτυχίο
director: ο διευθυντής
discount: η έκπτωση
discovery: η ανακάλυψη
dishes: τα πιάτα
dismay: η απογοήτευση
dispute: η διαφωνία
doctor: ο γιατρός
document: το έγγραφο
dog: ο σκύλος
doll: η κούκλα
door: η πόρτα
doubt-noun: η αμφιβολία
draft: το προσχέδιο
drawback: το μειονέκτημα
drawing: το σχέδιο
dress: το φόρεμα
driver: ο οδηγός
drought: η ξηρασία
drudgery: η αγγαρεία
duty: το καθήκον
eagle: ο αετός
ear: το αυτί
economy: η οικονομία
editor: ο επιμελητής
egg: το αυγό
electricity: το ρεύμα
elephant: ο ελέφαντας
elevator: το ασανσέρ
embassy: η πρεσβεία
employee: ο υπάλληλος
employer: ο εργοδότης
end: το τέλος
ending: το τέλος
energy: η ενέργεια
engine: η μηχανή
engineer: ο μηχανικός
english: τα αγγλικά
entrance: η είσοδος
envelope: ο φάκελος
environment: το περιβάλλον
equipment: ο εξοπλισμός
evening: το βράδυ
evidence: τα στοιχεία
exam: οι εξετάσεις
exhibition: η έκθεση
experience: η εμπειρία
experiment: το πείραμα
expert: ο ειδικός
explanation: η εξήγηση
explosion: η έκρηξη
extent: ο βαθμός
extinction: η εξαφάνιση
eye: το μάτι
fabric: το ύφασμα
face: το πρόσωπο
fact: το γεγονός
factory: το εργοστάσιο
fame: η δόξα
family: η οικογένεια
farm: το αγρόκτημα
father: ο πατέρας
fatigue: η κόπωση
fear: ο φόβος
fence: ο φράχτης
ferry: το φέρι
festival: το φεστιβάλ
fever: ο πυρετός
field: το χωράφι
figure-number: ο αριθμός
figure-person: η φιγούρα
final-match: ο τελικός
finger: το δάχτυλο
fire-blaze: η πυρκαγιά
firefighter: ο πυροσβέστης
fireplace: το τζάκι
fish: το ψάρι
flattery: η κολακεία
flavor: η γεύση
flaw: το ελάττωμα
flight: η πτήση
flood: η πλημμύρα
flower: το λουλούδι
flute: το φλάουτο
fog: η ομίχλη
food: το φαγητό
food-additive: το πρόσθετο τροφίμων
foot: το πόδι
forecast: η πρόγνωση
fossil: το απολίθωμα
fountain: το σιντριβάνι
friday: η Παρασκευή
fridge: το ψυγείο
friend: ο φίλος
friendship: η φιλία
fruit: το φρούτο
frustration: η αγανάκτηση
frying-pan: το τηγάνι
furniture: τα έπιπλα
future: το μέλλον
gale: η θύελλα
gallery: η γκαλερί
garage: το γκαράζ
garden: ο κήπος
gardener: ο κηπουρός
garlic: το σκόρδο
gate: η αυλόπορτα
gem: το πετράδι
genius: η ιδιοφυΐα
gift: το δώρο
glasses: τα γυαλιά
glove: το γάντι
goalkeeper: ο τερματοφύλακας
goods: τα εμπορεύματα
goose: η χήνα
gourmet: ο καλοφαγάς
graduation: η αποφοίτηση
grass: το γρασίδι
grievance: το παράπονο
guest: ο καλεσμένος
guidebook: ο ταξιδιωτικός οδηγός
guitar: η κιθάρα
gym: το γυμναστήριο
habit: η συνήθεια
hand: το χέρι
happiness: η ευτυχία
harbor: το λιμάνι
hat: το καπέλο
head: το κεφάλι
headline: ο τίτλος
heart: η καρδιά
heating: η θέρμανση
hedge: ο φράχτης από θάμνους
helicopter: το ελικόπτερο
helmet: το κράνος
help-noun: η βοήθεια
hero: ο ήρωας
hero-brave: ο ήρωας
heroine: η ηρωίδα
highway: ο αυτοκινητόδρομος
hill: ο λόφος
holiday: η αργία
home: το σπίτι
honey: το μέλι
hospital: το νοσοκομείο
hostel: ο ξενώνας
hotel: το ξενοδοχείο
hour: η ώρα
house: το σπίτι
hunger: η πείνα
husband: ο σύζυγος
hypothesis: η υπόθεση
ice: ο πάγος
ice-cream: το παγωτό
idea: η ιδέα
idiosyncrasy: η ιδιορρυθμία
illness: η ασθένεια
income: το εισόδημα
infection: η λοίμωξη
ingredient: το υλικό
inheritance: η κληρονομιά
injustice: η αδικία
insect: το έντομο
inside: το εσωτερικό
inspection: η επιθεώρηση
instrument: το όργανο
insurance: η ασφάλεια
intention: η πρόθεση
interest-money: ο τόκος
intermediary: ο μεσολαβητής
intuition: η διαίσθηση
investigation: η έρευνα
investor: ο επενδυτής
invoice: το τιμολόγιο
iron: το σίδερο
island: το νησί
itinerary: το δρομολόγιο
jacket: το σακάκι
jam: η μαρμελάδα
jargon: η ορολογία
jazz: η τζαζ
job: η δουλειά
job-interview: η συνέντευξη
journalism: η δημοσιογραφία
journalist: ο δημοσιογράφος
journey: το ταξίδι
joy: η χαρά
judge-contest: ο κριτής
judgment: η κρίση
juice: ο χυμός
key: το κλειδί
kind: το είδος
kitchen: η κουζίνα
kitten: το γατάκι
knack: η έφεση
knife: το μαχαίρι
laboratory: το εργαστήριο
lack-noun: η έλλειψη
ladder: η σκάλα
lake: η λίμνη
landlady: η σπιτονοικοκυρά
landlord: ο σπιτονοικοκύρης
language: η γλώσσα
lap: τα γόνατα
laptop: το λάπτοπ
lawyer: ο δικηγόρος
leak-noun: η διαρροή
lease: το μισθωτήριο
lecture: η διάλεξη
lesson: το μάθημα
letter: το γράμμα
lettuce: το μαρούλι
library: η βιβλιοθήκη
life: η ζωή
light: το φως
light-lamp: το φως
lighting: ο φωτισμός
likelihood: η πιθανότητα
list: η λίστα
loan: το δάνειο
logo: το λογότυπο
loss: η απώλεια
luck: η τύχη
luggage: οι αποσκευές
malfunction: η βλάβη
malice: η κακία
man: ο άντρας
manager: ο υπεύθυνος
manufacturer: ο κατασκευαστής
manuscript: το χειρόγραφο
map: ο χάρτης
marathon: ο μαραθώνιος
mark: το σημάδι
market: η αγορά
marriage: ο γάμος
masterpiece: το αριστούργημα
material: το υλικό
matter: το θέμα
meadow: το λιβάδι
meal: το γεύμα
meaning: το νόημα
meat: το κρέας
mechanic: ο μηχανικός
mechanism: ο μηχανισμός
medal: το μετάλλιο
medication: το φάρμακο
medicine: το φάρμακο
meeting: η σύσκεψη
melody: η μελωδία
memory: η μνήμη
memory-recollection: η ανάμνηση
menu: ο κατάλογος
merger: η συγχώνευση
merit: η αξία
message: το μήνυμα
method: η μέθοδος
methodology: η μεθοδολογία
microscope: το μικροσκόπιο
middle: η μέση
midnight: τα μεσάνυχτα
milk: το γάλα
mill: ο μύλος
millionaire: ο εκατομμυριούχος
mind: το μυαλό
minute: το λεπτό
mirror: ο καθρέφτης
mistake: το λάθος
misunderstanding: η παρεξήγηση
mixture: το μείγμα
model-original: το πρότυπο
moment: η στιγμή
monday: η Δευτέρα
money: τα χρήματα
month: ο μήνας
moonlight: το φεγγαρόφωτο
morning: το πρωί
mother: η μητέρα
motorcycle: η μοτοσικλέτα
mountain: το βουνό
mountaineer: ο ορειβάτης
mouse: το ποντίκι
mouth: το στόμα
movie: η ταινία
museum: το μουσείο
mushroom: το μανιτάρι
music: η μουσική
musical-instrument: το μουσικό όργανο
mystery: το μυστήριο
name: το όνομα
nap: ο υπνάκος
necessity: η ανάγκη
necklace: το κολιέ
neighbor: ο γείτονας
neighborhood: η γειτονιά
news: τα νέα
newspaper: η εφημερίδα
night: η νύχτα
noise: ο θόρυβος
noon: το μεσημέρι
north: ο βορράς
nose: η μύτη
nostalgia: η νοσταλγία
note: το σημείωμα
novel: το μυθιστόρημα
number: ο αριθμός
nurse: η νοσοκόμα
object: το αντικείμενο
obligation: η υποχρέωση
ocean: ο ωκεανός
offer-noun: η προσφορά
office: το γραφείο
old-age: τα γεράματα
older-brother: ο μεγάλος αδερφός
olive: η ελιά
onion: το κρεμμύδι
opinion: η γνώμη
optimist: ο αισιόδοξος
option: η επιλογή
orchard: το περιβόλι
orchestra: η ορχήστρα
origin: η προέλευση
outcome: η έκβαση
outset: η αρχή
outside: το εξωτερικό
owl: η κουκουβάγια
package: το δέμα
page: η σελίδα
pain: ο πόνος
painting: ο πίνακας
pan: το τηγάνι
pancake: η τηγανίτα
panorama: το πανόραμα
parasite: το παράσιτο
parent: ο γονέας
park: το πάρκο
parrot: ο παπαγάλος
part: το μέρος
participant: ο συμμετέχων
party: το πάρτι
party-contract: το συμβαλλόμενο μέρος
passenger: ο επιβάτης
passport: το διαβατήριο
past-noun: το παρελθόν
pasta: τα μακαρόνια
path: το μονοπάτι
patience: η υπομονή
patient: ο ασθενής
payment: η πληρωμή
peach: το ροδάκινο
peanut: το φιστίκι
pear: το αχλάδι
peasant: ο χωρικός
pedestrian: ο πεζός
pencil: το μολύβι
peninsula: η χερσόνησος
pension: η σύνταξη
people: οι άνθρωποι
person: ο άνθρωπος
pessimist: ο απαισιόδοξος
pharmacy: το φαρμακείο
philanthropist: ο φιλάνθρωπος
phone: το τηλέφωνο
photo: η φωτογραφία
piano: το πιάνο
picnic: το πικνίκ
pie: η πίτα
piece: το κομμάτι
pigeon: το περιστέρι
pill: το χάπι
pine-tree: το πεύκο
pineapple: ο ανανάς
pizza: η πίτσα
place: το μέρος
plan: το σχέδιο
plane: το αεροπλάνο
planet: ο πλανήτης
plant: το φυτό
plastic: το πλαστικό
plate: το πιάτο
platform: η αποβάθρα
plumber: ο υδραυλικός
plumbing: τα υδραυλικά
population: ο πληθυσμός
porch: η βεράντα
portrait: το πορτρέτο
possibility: η δυνατότητα
postcard: η καρτ ποστάλ
posterity: οι μελλοντικές γενιές
pot: η κατσαρόλα
potato: η πατάτα
precision: η ακρίβεια
preconception: η προκατάληψη
predecessor: ο προκάτοχος
presentation: η παρουσίαση
price: η τιμή
printer: ο εκτυπωτής
prize: το βραβείο
problem: το πρόβλημα
procedure: η διαδικασία
profession: το επάγγελμα
professional-noun: ο επαγγελματίας
professor: ο καθηγητής
profit: το κέρδος
profitability: η κερδοφορία
progress: η πρόοδος
project: το έργο
proof: η απόδειξη
proposal: η πρόταση
proposition: η πρόταση
publisher: ο εκδότης
pumpkin: η κολοκύθα
puppy: το κουτάβι
purpose: ο σκοπός
qualm: ο ενδοιασμός
queen: η βασίλισσα
question: η ερώτηση
radiator: το καλοριφέρ
rain: η βροχή
rainbow: το ουράνιο τόξο
raincoat: το αδιάβροχο
reader: ο αναγνώστης
reason: ο λόγος
reassurance: η σιγουριά
receipt: η απόδειξη
recipe: η συνταγή
recluse: ο ερημίτης
reconciliation: η συμφιλίωση
refrigerator: το ψυγείο
refund: η επιστροφή χρημάτων
region: η περιοχή
remark: το σχόλιο
remorse: η μεταμέλεια
removal: η αφαίρεση
rent-noun: το ενοίκιο
repair-noun: η επισκευή
report: η αναφορά
reproach: η μομφή
requirement: η απαίτηση
research: η έρευνα
researcher: ο ερευνητής
resemblance: η ομοιότητα
reservation: η κράτηση
resident: ο κάτοικος
resilience: η ανθεκτικότητα
resource: ο πόρος
restaurant: το εστιατόριο
restoration: η αποκατάσταση
restroom: η τουαλέτα
result: το αποτέλεσμα
rice: το ρύζι
rift: η ρήξη
right-entitlement: το δικαίωμα
ring: το δαχτυλίδι
risk: ο κίνδυνος
river: το ποτάμι
road: ο δρόμος
rock: η πέτρα
room: το δωμάτιο
roommate: ο συγκάτοικος
route: η διαδρομή
routine: η ρουτίνα
rug: το χαλί
rule: ο κανόνας
rumor: η φήμη
runner: ο δρομέας
sacrifice: η θυσία
safety: η ασφάλεια
sailor: ο ναυτικός
salad: η σαλάτα
salary: ο μισθός
sale: η πώληση
salt: το αλάτι
sample: το δείγμα
sandal: το σανδάλι
sandwich: το σάντουιτς
sarcasm: ο σαρκασμός
saturday: το Σάββατο
sauce: η σάλτσα
savings: οι οικονομίες
scarf: το κασκόλ
schedule: το πρόγραμμα
scholarship: η υποτροφία
school: το σχολείο
science: η επιστήμη
scientist: ο επιστήμονας
scooter: το μηχανάκι
screenplay: το σενάριο
seat: η θέση
second-time: το δευτερόλεπτο
seed: ο σπόρος
seedling: το φιντάνι
seller: ο πωλητής
seminar: το σεμινάριο
sequel: η συνέχεια
service-transport: τα δρομολόγια
setback: η αναποδιά
shame: η ντροπή
share-stock: η μετοχή
shelf: το ράφι
shift: η βάρδια
ship: το πλοίο
shirt: το πουκάμισο
shoe: το παπούτσι
shoelace: το κορδόνι
shower: το ντους
side: η πλευρά
side-effect: η παρενέργεια
silence: η σιωπή
silhouette: η σιλουέτα
simplicity: η απλότητα
situation: η κατάσταση
sketch: το σκίτσο
sketchbook: το μπλοκ σχεδίου
sleep-noun: ο ύπνος
slice: η φέτα
smell-noun: η μυρωδιά
smile-noun: το χαμόγελο
snail: το σαλιγκάρι
snowstorm: η χιονοθύελλα
soap: το σαπούνι
soccer: το ποδόσφαιρο
sofa: ο καναπές
soil: το χώμα
solitude: η μοναξιά
solution: η λύση
son: ο γιος
song: το τραγούδι
sorrow: η λύπη
soul: η ψυχή
soup: η σούπα
south: ο νότος
souvenir: το σουβενίρ
species: το είδος
specimen: το δείγμα
speech: ο λόγος
spelling: η ορθογραφία
spice: το μπαχαρικό
spider: η αράχνη
spontaneity: ο αυθορμητισμός
spoon: το κουτάλι
spoonful: η κουταλιά
spring: η άνοιξη
stain: ο λεκές
staircase: η σκάλα
stairs: οι σκάλες
stamina: η αντοχή
star: το αστέρι
state: η κατάσταση
station: ο σταθμός
steel: το ατσάλι
stew: το γιαχνί
stomachache: ο στομαχόπονος
store: το μαγαζί
storm: η καταιγίδα
story: η ιστορία
stove: η εστία
stranger: ο ξένος
street: ο δρόμος
strength: η δύναμη
stress: το άγχος
strong-point: το προτέρημα
student: ο φοιτητής
studio: το στούντιο
study-noun: η μελέτη
subordinate: ο υφιστάμενος
subsidy: η επιχορήγηση
subtitle: ο υπότιτλος
suburb: το προάστιο
success: η επιτυχία
sugar: η ζάχαρη
suit: το κοστούμι
suitcase: η βαλίτσα
summer: το καλοκαίρι
summit: η κορυφή
sunday: η Κυριακή
sunrise: η ανατολή
sunset: το ηλιοβασίλεμα
supplier: ο προμηθευτής
suspension: η αναστολή
sweater: το πουλόβερ
synopsis: η περίληψη
table: το τραπέζι
tactic: η τακτική
talent: το ταλέντο
task: η εργασία
taxi: το ταξί
tea: το τσάι
teacher: ο δάσκαλος
tear: το δάκρυ
technical-drawing: το σχέδιο
telescope: το τηλεσκόπιο
temptation: ο πειρασμός
tenacity: η επιμονή
tenant: ο ενοικιαστής
tennis: το τένις
terms: οι όροι
terrace: η βεράντα
terrain: το έδαφος
theater: το θέατρο
theory: η θεωρία
thermometer: το θερμόμετρο
thesis: η πτυχιακή
thief: ο κλέφτης
thing: το πράγμα
thirst: η δίψα
ticket: το εισιτήριο
tide: η παλίρροια
time: ο χρόνος
time-occasion: η φορά
times-period: οι καιροί
timidity: η συστολή
tomato: η ντομάτα
tone: ο τόνος
top: η κορυφή
tourist: ο τουρίστας
towel: η πετσέτα
town: η πόλη
traffic: η κίνηση
traffic-light: το φανάρι
train: το τρένο
tram: το τραμ
traveler: ο ταξιδιώτης
tree: το δέντρο
trifle: η ασήμαντη λεπτομέρεια
trip: το ταξίδι
truck: το φορτηγό
trust-noun: η εμπιστοσύνη
truth: η αλήθεια
tuesday: η Τρίτη
tulip: η τουλίπα
tunnel: το τούνελ
umbrella: η ομπρέλα
university: το πανεπιστήμιο
use-benefit: το όφελος
vaccine: το εμβόλιο
valley: η κοιλάδα
value: η αξία
van: το φορτηγάκι
vase: το βάζο
vegetable: το λαχανικό
vegetation: η βλάστηση
ventilation: ο εξαερισμός
verge: τα πρόθυρα
vicinity: η γύρω περιοχή
village: το χωριό
villager: ο χωρικός
vinegar: το ξίδι
violet: η βιολέτα
violin: το βιολί
virtuoso: ο βιρτουόζος
visa: η βίζα
visit-noun: η επίσκεψη
visitor: ο επισκέπτης
voice: η φωνή
volcano: το ηφαίστειο
volunteer: ο εθελοντής
wage: ο μισθός
wait-noun: η αναμονή
waiter: ο σερβιτόρος
walk-noun: η βόλτα
wallet: το πορτοφόλι
warning: η προειδοποίηση
washing-machine: το πλυντήριο
watch-noun: το ρολόι
water: το νερό
waterfall: ο καταρράκτης
waterfront: η παραλία
wave: το κύμα
way: ο τρόπος
way-route: ο δρόμος
website: η ιστοσελίδα
wedding: ο γάμος
wedding-dress: το νυφικό
weed: το αγριόχορτο
week: η εβδομάδα
whale: η φάλαινα
wheat: το σιτάρι
wife: η σύζυγος
wildflower: το αγριολούλουδο
wind: ο άνεμος
window: το παράθυρο
winner: ο νικητής
winter: ο χειμώνας
woman: η γυναίκα
wood: το ξύλο
word: η λέξη
work-noun: η δουλειά
worker: ο εργάτης
workshop: το εργαστήριο
world: ο κόσμος
wound: η πληγή
wrist: ο καρπός
writer: ο συγγραφέας
yacht: το κότερο
year: ο χρόνος
yoga: η γιόγκα
younger-sister: η μικρή αδερφή
youth: τα νιάτα
zoology: η ζωολογία
able: ικανός
absurd: παράλογος
accustomed: συνηθισμένος
additional: πρόσθετος
affordable: οικονομικός
afraid: φοβισμένος
aghast: εμβρόντητος
allergic: αλλεργικός
alone: μόνος
ancient: αρχαίος
annual: ετήσιος
antique: παλαιός
apprehensive: ανήσυχος
arduous: επίπονος
asleep: κοιμισμένος
astonished: κατάπληκτος
austere: λιτός
averse: αντίθετος
bad: κακός
beautiful: όμορφος
big: μεγάλος
black: μαύρος
blue: μπλε
brave: γενναίος
bright: φωτεινός
brown: καφέ
bureaucratic: γραφειοκρατικός
busy: απασχολημένος
callous: ανάλγητος
candid: ειλικρινής
certain: σίγουρος
cheap: φτηνός
chilly: ψυχρός
clean: καθαρός
clear: σαφής
close-adj: στενός
closed: κλειστός
coastal: παραθαλάσσιος
cognitive: γνωστικός
cold: κρύος
comfortable: άνετος
conciliatory: διαλλακτικός
conscientious: ευσυνείδητος
contemporary: σύγχρονος
contractual: συμβατικός
convenient: βολικός
convinced: πεπεισμένος
correct: σωστός
counterproductive: αντιπαραγωγικός
cozy: ζεστός
credible: αξιόπιστος
crowded: γεμάτος
curious: περίεργος
cynical: κυνικός
daily: καθημερινός
dangerous: επικίνδυνος
daunting: τρομακτικός
dear: αγαπητός
delicious: πεντανόστιμος
delighted: ενθουσιασμένος
demanding: απαιτητικός
dense: πυκνός
derelict: ερειπωμένος
detailed: λεπτομερής
detrimental: επιβλαβής
different: διαφορετικός
difficult: δύσκολος
disparaging: υποτιμητικός
distant: μακρινός
dry: ξηρός
durable: ανθεκτικός
easy: εύκολος
eccentric: εκκεντρικός
elaborate: περίτεχνος
elated: ενθουσιασμένος
elderly: ηλικιωμένος
elegant: κομψός
embarrassed: αμήχανος
eminent: διαπρεπής
empty: άδειος
energetic: ζωηρός
enormous: τεράστιος
entitled: που δικαιούται
ephemeral: εφήμερος
ethical: ηθικός
exhausted: εξαντλημένος
exhausting: εξαντλητικός
expensive: ακριβός
experienced: έμπειρος
extra: επιπλέον
fake: ψεύτικος
familiar: γνώριμος
famous: διάσημος
fascinating: συναρπαστικός
faulty: ελαττωματικός
favorite: αγαπημένος
ferocious: αγριεμένος
financial: οικονομικός
fine-acceptable: εντάξει
first: πρώτος
fixed: σταθερός
flexible: ευέλικτος
forgetful: ξεχασιάρης
forlorn: θλιμμένος
formal: επίσημος
former-first: ο πρώτος
formidable: εντυπωσιακός
free-of-charge: δωρεάν
fresh: φρέσκος
fried: τηγανητός
full: γεμάτος
furious: έξαλλος
future-adj: μελλοντικός
generous: γενναιόδωρος
gentle: απαλός
genuine: αληθινός
glad: χαρούμενος
gloomy: κακόκεφος
good: καλός
great-degree: μεγάλος
green: πράσινος
haphazard: πρόχειρος
happy: χαρούμενος
harmless: ακίνδυνος
haughty: υπεροπτικός
heavy: βαρύς
heavy-intense: δυνατός
helpful: χρήσιμος
heroic: ηρωικός
high: υψηλός
horrible: απαίσιος
hostile: εχθρικός
hot: καυτός
huge: τεράστιος
human: ανθρώπινος
hungry: πεινασμένος
icy: παγωμένος
immense: απέραντος
impeccable: άψογος
imperceptible: ανεπαίσθητος
impossible: αδύνατος
independent: ανεξάρτητος
indignant: αγανακτισμένος
inexcusable: αδικαιολόγητος
infallible: αλάνθαστος
ingenious: ευφυής
inscrutable: αινιγματικός
insensitive: άκομψος
insightful: διεισδυτικός
ironic: ειρωνικός
isolated: απομονωμένος
knowledgeable: καταρτισμένος
large: μεγάλος
last: τελευταίος
last-previous: περασμένος
lasting: διαρκής
late: αργοπορημένος
latter: ο δεύτερος
lazy: τεμπέλης
likely: πιθανός
limitless: ανεξάντλητος
local: τοπικός
lonely: μοναχικός
long: μακρύς
lost: χαμένος
loud: δυνατός
low: χαμηλός
ludicrous: γελοίος
lyrical: λυρικός
magnanimous: μεγαλόψυχος
magnificent: υπέροχος
main: κύριος
married: παντρεμένος
meager: πενιχρός
medieval: μεσαιωνικός
melancholy: μελαγχολικός
meteorological: μετεωρολογικός
methodical: μεθοδικός
meticulous: σχολαστικός
mild: ήπιος
mistaken: λανθασμένος
modern: μοντέρνος
modest-small: μικρός
monotonous: μονότονος
monthly: μηνιαίος
naive: αφελής
narrow: στενός
near-adj: κοντινός
necessary: απαραίτητος
negligible: αμελητέος
new: καινούριος
next: επόμενος
nice: ωραίος
noisy: θορυβώδης
numb: μουδιασμένος
obliged: υποχρεωμένος
offended: θιγμένος
old: παλιός
only-adj: μοναδικός
optimistic: αισιόδοξος
opulent: πλουσιοπάροχος
orange-color: πορτοκαλί
ornate: περίτεχνος
outmoded: ξεπερασμένος
painstaking: κοπιαστικός
paramount: πρωταρχικός
perceptive: οξυδερκής
perfect: τέλειος
phenomenal: πρωτοφανής
plain: απλός
plausible: αληθοφανής
pleasant: ευχάριστος
poisonous: δηλητηριώδης
popular: δημοφιλής
possible: δυνατός
precious: πολύτιμος
prestigious: φημισμένος
profound: βαθύς
prohibitive: απαγορευτικός
prone: επιρρεπής
proud: περήφανος
public: δημόσιος
punctual: συνεπής
quiet: ήσυχος
rare: σπάνιος
raw: ωμός
ready: έτοιμος
realistic: ρεαλιστικός
reasonable: λογικός
red: κόκκινος
refreshing: αναζωογονητικός
regular: τακτικός
reliable: αξιόπιστος
relieved: ανακουφισμένος
remarkable: αξιοσημείωτος
resounding: ηχηρός
retired: συνταξιούχος
rickety: ξεχαρβαλωμένος
right-person: που έχει δίκιο
rural: αγροτικός
safe: ασφαλής
salty: αλμυρός
same: ίδιος
sarcastic: σαρκαστικός
satisfied: ικανοποιημένος
scared: τρομαγμένος
second: δεύτερος
sedentary: καθιστικός
sensible: λογικός
sentimental: συναισθηματικός
serious: σοβαρός
sharp: κοφτερός
short: σύντομος
sick: άρρωστος
small: μικρός
smooth: λείος
soft: μαλακός
solar: ηλιακός
sole: μοναδικός
solitary: μοναχικός
spacious: ευρύχωρος
spare: εφεδρικός
special: ξεχωριστός
spicy: καυτερός
spontaneous: αυθόρμητος
steep: απότομος
still-motionless: ακίνητος
strange: παράξενος
stray: αδέσποτος
stressful: αγχωτικός
strict: αυστηρός
stringent: αυστηρός
structural: δομικός
stuffy: αποπνικτικός
suburban: προαστιακός
superficial: επιφανειακός
superfluous: περιττός
surprised: έκπληκτος
tacit: σιωπηρός
tactful: διακριτικός
talented: ταλαντούχος
tall: ψηλός
technical: τεχνικός
tedious: ανιαρός
third: τρίτος
thoughtful: ευγενικός
timid: ντροπαλός
tiny: μικροσκοπικός
tired: κουρασμένος
touched: συγκινημένος
tranquil: γαλήνιος
treacherous: ύπουλος
true: αληθινός
unable: ανήμπορος
unaware: ανυποψίαστος
uncanny: απόκοσμος
unemployed: άνεργος
unequivocal: ξεκάθαρος
unexpected: απρόσμενος
unlikely: απίθανος
unnerving: ανησυχητικός
unusual: ασυνήθιστος
upset: στενοχωρημένος
urban: αστικός
urgent: επείγων
useful: χρήσιμος
useless: άχρηστος
warm: ζεστός
wary: επιφυλακτικός
wealthy: πλούσιος
well-paid: καλοπληρωμένος
white: άσπρος
whole: ολόκληρος
wild: άγριος
wise: σοφός
wooden: ξύλινος
worth: άξιος
young: νέος
abroad: στο εξωτερικό
admittedly: ομολογουμένως
again: ξανά
ahead: μπροστά
all-the-more: ακόμα πιο
almost: σχεδόν
already: ήδη
always: πάντα
anyway: έτσι κι αλλιώς
at-first: στην αρχή
at-least: τουλάχιστον
at-that-time: τότε
away: μακριά
back: πίσω
barely: μετά βίας
beforehand: από πριν
bravely: γενναία
by-mistake: κατά λάθος
calmly: ήρεμα
carefully: προσεκτικά
clearly: καθαρά
completely: εντελώς
confidently: με αυτοπεποίθηση
constantly: συνεχώς
correctly: σωστά
desperately: απεγνωσμένα
differently: διαφορετικά
diligently: επιμελώς
earlier: νωρίτερα
early: νωρίς
easily: εύκολα
enormously: αφάνταστα
entirely: απολύτως
eventually: τελικά
ever: ποτέ
everywhere: παντού
exactly: ακριβώς
far: μακριά
fiercely: λυσσαλέα
finally: επιτέλους
first-adv: πρώτα
first-time: για πρώτη φορά
fluently: άπταιστα
for-free: δωρεάν
formerly: παλιά
frankly: ειλικρινά
generally: γενικά
generously: γενναιόδωρα
gently: απαλά
gladly: ευχαρίστως
happily: χαρούμενα
hard-adv: σκληρά
hardly: μόλις
hardly-ironic: όχι ακριβώς
heavily: δυνατά
here: εδώ
high-adv: ψηλά
hysterically: υστερικά
immediately: αμέσως
in-detail: λεπτομερώς
in-person: αυτοπροσώπως
incidentally: παρεμπιπτόντως
indefinitely: επ' αόριστον
inside-adv: μέσα
instinctively: ενστικτωδώς
irrevocably: αμετάκλητα
just: μόλις
last-night: χθες βράδυ
late-adv: αργά
later: αργότερα
legally: νόμιμα
long-ago: προ πολλού
long-time: πολύ καιρό
loudly: δυνατά
necessarily: απαραίτητα
nervously: νευρικά
never: ποτέ
nevertheless: παρ' όλα αυτά
normally: συνήθως
notoriously: ως γνωστόν
now: τώρα
of-course: φυσικά
often: συχνά
on-reflection: τώρα που το ξανασκέφτομαι
on-time: εγκαίρως
once: μία φορά
once-formerly: κάποτε
one-day: μια μέρα
online: διαδικτυακά
outdoors: στο ύπαιθρο
outside-adv: έξω
overnight: μέσα σε μια νύχτα
patiently: υπομονετικά
perhaps: ίσως
precisely: ακριβώς
probably: μάλλον
proudly: περήφανα
quickly: γρήγορα
quietly: αθόρυβα
quite-possibly: πολύ πιθανόν
rarely: σπάνια
rather: μάλλον
really: πραγματικά
reluctantly: απρόθυμα
respectively: αντίστοιχα
right-direction: δεξιά
secretly: κρυφά
seldom: σπάνια
significantly: σημαντικά
silently: σιωπηλά
simply: απλώς
slightly: ελαφρώς
slowly: αργά
smugly: αυτάρεσκα
sometimes: μερικές φορές
somewhat: κάπως
soon: σύντομα
still: ακόμα
substantially: σημαντικά
suddenly: ξαφνικά
sufficiently: αρκετά
surreptitiously: στα κρυφά
terribly: τρομερά
there: εκεί
today: σήμερα
together: μαζί
tomorrow: αύριο
tonight: απόψε
twice: δύο φορές
unfortunately: δυστυχώς
unusually: ασυνήθιστα
upstairs: επάνω
usually: συνήθως
warmly: θερμά
well: καλά
wholly: εντελώς
wistfully: με λαχτάρα
yesterday: χθες
yet: ακόμα
