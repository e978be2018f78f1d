mia: מיה
ms-novak: גברת נובאק
nina: נינה
sara: שרה
leo: ליאו
mr-silva: מר סילבה
omar: עומאר
tom: טום
cairo: קהיר
canada: קנדה
india: הודו
paris: פריז
tokyo: טוקיו
a-few: כמה
a-little: קצת
about: על
about-to: עומד
across: לרוחב
after: אחרי
against: נגד
ago: לפני
all: כל
along: לאורך
also: גם
although: למרות ש
among: בין
and: ו
any: כל
anyone: מישהו
anything: משהו
anything-but: הכול חוץ מ
around: סביב
as: כמו
as-if: כאילו
as-long-as: כל עוד
as-soon-as: ברגע ש
at: ב
because: כי
because-of: בגלל
before: לפני
behind: מאחורי
between: בין
both: שניהם
but: אבל
but-rather: אלא
by: על ידי
congratulations: מזל טוב
despite: למרות
down: למטה
during: במהלך
each-other: זה את זה
eight: שמונה
either: או
enough: מספיק
even: אפילו
even-if: גם אם
every: כל
everyone: כולם
everything: הכול
excuse-me: סליחה
far-from: רחוק מ
few: מעטים
five: חמש
for: בשביל
for-duration: במשך
forty: ארבעים
four: ארבע
from: מ
he: הוא
her: שלה
his: שלו
how: איך
how-long: כמה זמן
how-many: כמה
how-much: כמה
however: אולם
i: אני
if: אם
in: ב
in-accordance-with: בהתאם ל
in-case: למקרה ש
in-front: לפני
in-terms-of: מבחינת
in-view-of: לאור
instead-of: במקום
into: לתוך
it: זה
its: שלו
judging-by: אם לשפוט לפי
just-as: כשם ש
least: הכי פחות
less: פחות
let-alone: שלא לדבר על
like-similar: כמו
little-amount: מעט
many: הרבה
million: מיליון
more: יותר
most: הכי
much: הרבה
my: שלי
near: ליד
neither: לא
next-to: ליד
nine: תשע
no: לא
no-matter: לא משנה
no-sooner: אך זה
nobody: אף אחד
none: שום
nor: ולא
not: לא
nothing: כלום
oclock: שעה
of: של
on: על
on-condition-that: בתנאי ש
one: אחד
one-general: אדם
only: רק
or: או
other: אחר
otherwise: אחרת
our: שלנו
out: החוצה
outside-of: מחוץ ל
over: מעל
owing-to: עקב
own: משלו
please: בבקשה
plenty: המון
provided-that: ובלבד ש
self: עצמו
several: כמה
she: היא
since: מאז
six: שש
so: לכן
so-degree: כל כך
so-that: כדי
some: קצת
someone: מישהו
something: משהו
sorry: סליחה
such: כזה
ten: עשר
than: מאשר
thank-you: תודה
that: ההוא
that-clause: ש
their: שלהם
then: אז
they: הם
thirty: שלושים
this: זה
three: שלוש
through: דרך
throughout: לאורך
thus: כך
to: אל
too: מדי
toward: לעבר
twelve: שתים עשרה
twenty: עשרים
two: שתיים
under: מתחת
unless: אלא אם כן
until: עד
up: למעלה
very: מאוד
we: אנחנו
what: מה
whatever: כל מה ש
when: מתי
when-link: כאשר
where: איפה
where-from: מאיפה
where-link: שבו
where-to: לאן
whereas: ואילו
wherever: בכל מקום ש
whether: אם
which: איזה
whichever: איזה שלא
while: בזמן ש
who: מי
whoever: מי ש
whose: של מי
whose-link: אשר לו
why: למה
with: עם
with-all-due-respect: עם כל הכבוד
with-regard-to: בנוגע ל
within: תוך
without: בלי
yes: כן
you: אתה
you-plural: אתם
your: שלך
abhor: לתעב
accept: לקבל
accrue: להצטבר
act: לפעול
add: להוסיף
adhere: להקפיד
admire: להעריץ
admit: להודות
adore: לאהוב מאוד
affect: להשפיע
afford: להרשות לעצמו
agree-consent: להסכים
alleviate: להקל
allot: להקצות
analyze: לנתח
announce: להודיע
answer: לענות
apologize: להתנצל
appear: להופיע
appreciate: להעריך
argue: לריב
arise: להתעורר
arrest: לעצור
arrive: להגיע
ask: לשאול
ask-for: לבקש
ask-request: לבקש
attack: לתקוף
attend: להשתתף
attract: למשוך
automate: למכן
avoid: להימנע
babysit: לשמור על ילדים
bake: לאפות
bark: לנבוח
be: להיות
become: להפוך
beg: להתחנן
begin: להתחיל
believe: להאמין
belong: להשתייך
bequeath: להוריש
blame: להאשים
blow: לנשוב
boil: להרתיח
book-verb: להזמין
borrow: לשאול
break-down: להתקלקל
break-intransitive: להישבר
bring: להביא
brood: להרהר
build: לבנות
burn: לשרוף
burn-intransitive: להישרף
buy: לקנות
call: להתקשר
call-name: לקרוא
calm-verb: להרגיע
can: יכול
cancel: לבטל
carry: לסחוב
catch: לתפוס
catch-fire: להתלקח
catch-transport: להספיק
cause: לגרום
celebrate: לחגוג
change: לשנות
change-intransitive: להשתנות
change-mind: להתחרט
charge-battery: להטעין
cheat-swindle: לרמות
check: לבדוק
chew: ללעוס
choose: לבחור
chop: לקצוץ
clap: למחוא כפיים
clean-verb: לנקות
clear-disperse: להתפזר
climb: לטפס
close: לסגור
clutch: ללפות
collaborate: לשתף פעולה
collect: לאסוף
collide: להתנגש
come: לבוא
commute: לנסוע לעבודה
compare: להשוות
complain: להתלונן
complicate: לסבך
comply: לציית
concede: להודות
concentrate: להתרכז
conclude: להסיק
condone: להשלים עם
confess: להתוודות
confide: לשפוך את הלב
confirm: לאשר
confuse-mix-up: להתבלבל
consider: לשקול
consider-regard: להחשיב
consult: להתייעץ
contain: להכיל
continue: להמשיך
cook: לבשל
cooperate: לשתף פעולה
cost: לעלות
cough: להשתעל
crawl: לזחול
create: ליצור
creep: להתגנב
criticize: לבקר
cross: לחצות
cry: לבכות
cut: לחתוך
damage-verb: לפגוע
dance: לרקוד
daydream: לחלום בהקיץ
deceive: להונות
decide: להחליט
decline: לסרב
decorate: לקשט
deliver: לספק
demand: לדרוש
demolish: להרוס
depend: להיות תלוי
deprive: לשלול
descend: לרדת
describe: לתאר
design-verb: לעצב
destroy: להרוס
die: למות
diminish: להתמעט
dine: לסעוד
disappear: להיעלם
discover: לגלות
discuss: לדון
disperse: להתפזר
do: לעשות
donate: לתרום
draw: לצייר
drink: לשתות
drive: לנהוג
drown: לטבוע
dye: לצבוע
eat: לאכול
ebb: לסגת
echo-verb: להדהד
edit: לערוך
emulate: לחקות
end-verb: להסתיים
enter: להיכנס
estimate: להעריך
evoke: לעורר
exaggerate: להגזים
examine: לבחון
excuse-verb: להצדיק
exist: יש
exit: לצאת
expect: לצפות
expire: לפוג
explain: להסביר
express: להביע
fabricate: להמציא
fail: להיכשל
fail-to: לא לעשות
fall: ליפול
fall-asleep: להירדם
fear-verb: לחשוש
feed: להאכיל
feel: להרגיש
feign: להעמיד פנים
fight: להיאבק
finance-verb: לממן
find: למצוא
finish: לסיים
finish-rank: לסיים
fish-verb: לדוג
fit: להתאים
fix: לתקן
flatter: להתחנף
flicker: להבהב
flourish: לשגשג
fluctuate: לעלות ולרדת
fly: לטוס
follow: לעקוב
follow-advice: להקשיב
follow-logically: לנבוע
forfeit: להפסיד
forget: לשכוח
forgive: לסלוח
formulate: לנסח
frown: לקמט את המצח
fry: לטגן
fulfill: למלא
gasp: לעצור את הנשימה
gather: להתאסף
gaze: להתבונן
get: לקבל
giggle: לצחקק
give: לתת
gnaw: לכרסם
go: ללכת
go-out: לצאת
go-shopping: לצאת לקניות
grab: לתפוס
grow: לגדול
grow-up: לגדול
grumble: לרטון
haggle: להתמקח
hand-out: לחלק
hand-verb: למסור
hang: לתלות
happen: לקרות
harm-verb: להזיק
hate: לשנוא
have: יש ל
hear: לשמוע
help: לעזור
herald: לבשר
hesitate: להסס
hinder: להפריע
hire: לשכור
hit: להכות
hold: להחזיק
hold-event: לקיים
honk: לצפור
huddle: להצטופף
hug: לחבק
hunt: לצוד
hurt-injure: לפצוע
identify: לזהות
ignore: להתעלם
include: לכלול
influence-verb: להשפיע
inherit: לרשת
insist: להתעקש
inspire: לתת השראה
interrupt: להפריע
interview-verb: לראיין
invite: להזמין
iron-verb: לגהץ
itch: לגרד
keep: לשמור
keep-store: לאחסן
kiss: לנשק
knit: לסרוג
know: לדעת
know-person: להכיר
lack: לחסור
lament: לקונן
land-verb: לנחות
last-verb: להימשך
laugh: לצחוק
lead-to: להוביל
learn: ללמוד
leave: לצאת
leave-behind: להשאיר
leave-in-state: להותיר
lend: להשאיל
let: להרשות
lie: לשכב
like: לאהוב
listen: להקשיב
live: לגור
lock: לנעול
look: להסתכל
look-for: לחפש
look-seem: להיראות
lose: לאבד
lose-game: להפסיד
love: לאהוב
maintain: לתחזק
make: לעשות
manage: להצליח
march-verb: לצעוד
may: ייתכן
may-allowed: מותר
mean: פירושו
measure: למדוד
mediate: לגשר
meet: לפגוש
meet-satisfy: לעמוד ב
melt: להימס
mention: להזכיר
misplace: לאבד
miss: לפספס
miss-event: להחמיץ
misunderstand: להבין לא נכון
move: לזוז
multiply: להתרבות
must: חייב
must-deduction: בטח
need: צריך
neglect: להזניח
nod: להנהן
notice: להבחין
obey: לציית
offend: להעליב
offer: להציע
open: לפתוח
order: להזמין
outweigh: לעלות על
overestimate: להפריז בערך
oversee: לפקח
own-verb: להיות הבעלים
pack: לארוז
paint: לצבוע
pass: לעבור
pass-exam: לעבור
pay: לשלם
peel: לקלף
perch: לשבת
pin-verb: להצמיד
plan-verb: לתכנן
play: לשחק
play-music: לנגן
plummet: לצנוח
plunge: לזנק
portray: לתאר
postpone: לדחות
pounce: להתנפל
pound-beat: להלום
practice-verb: להתאמן
praise: לשבח
prefer: להעדיף
prepare: להכין
press: ללחוץ
print: להדפיס
prolong: להאריך
promise: להבטיח
pronounce: לבטא
protect: להגן
prove: להוכיח
provoke: לעורר
publish: לפרסם
pull: למשוך
push: לדחוף
put: לשים
rain-verb: יורד גשם
raise: להעלות
raise-question: להעלות
reach: להגיע
read: לקרוא
realize: להבין
reassure: להרגיע
rebuild: לבנות מחדש
rebuke: לנזוף
receive: לקבל
recognize: לזהות
recommend: להמליץ
reduce: להפחית
refund-verb: להחזיר
refuse: לסרב
register: להירשם
regret: להצטער
reject: לדחות
relax: להירגע
rely: לסמוך
remain: להישאר
remember: לזכור
reminisce: להעלות זיכרונות
remove: להסיר
renew: לחדש
renovate: לשפץ
rent-verb: לשכור
repair: לתקן
repay: לפרוע
reply: לענות
report-verb: לדווח
require: לדרוש
rescue: לחלץ
resent: להתרעם
resign: להתפטר
respect-verb: לכבד
respond: להגיב
return: לחזור
revise: לתקן
ring-verb: לצלצל
rise: לעלות
rub: לשפשף
ruin: להרוס
rumble: לרעום
run: לרוץ
run-away: לברוח
rush-in: להתפרץ
rustle: לרשרש
sacrifice-verb: להקריב
sail: להפליג
save: להציל
save-economize: לחסוך
save-money: לחסוך
say: לומר
scrutinize: לבחון בקפידה
search: לחפש
search-through: לחפש
see: לראות
seem: להיראות
sell: למכור
send: לשלוח
serve: להגיש
set-clock: לכוון
share: לחלוק
shave: להתגלח
shimmer: לנצנץ
should: כדאי
shout: לצעוק
show: להראות
shrink: להצטמצם
sigh: להיאנח
sign: לחתום
sing: לשיר
singe: לחרוך
sink-verb: לשקוע
sit: לשבת
sit-down: להתיישב
skew: להטות
sleep: לישון
smell: להדיף ריח
smile: לחייך
snore: לנחור
solve: לפתור
sound-verb: להישמע
speak: לדבר
speculate: להעלות השערות
spend: להוציא
spend-time: לבלות
sprout: לנבוט
squander: לבזבז
stand: לעמוד
stand-up: לקום
stare: לבהות
start: להתחיל
stay: להישאר
steal: לגנוב
step-verb: לדרוך
stipulate: לקבוע
stir: לערבב
stop: לעצור
stop-doing: להפסיק
study: ללמוד
submit: להגיש
subsidize: לסבסד
substantiate: לבסס
succeed: להצליח
succumb: להיכנע
suffer: לסבול
suffice: להספיק
suggest: להציע
support: לתמוך
survive: לשרוד
suspect: לחשוד
swap: להחליף
sweep: לטאטא
swim: לשחות
take: לקחת
take-medicine: לקחת
take-out: להוציא
take-part: להשתתף
take-somewhere: לקחת
take-time: להימשך
take-transport: לנסוע
talk: לדבר
taste-verb: לטעום
teach: ללמד
teem: לשרוץ
tell: לומר
tell-instruct: לומר
tend: לנטות
test-verb: לבדוק
thank: להודות
think: לחשוב
throw: לזרוק
tidy-verb: לסדר
tie: לקשור
touch: לגעת
translate: לתרגם
travel: לטייל
treat-medically: לטפל
trust: לסמוך
try: לנסות
try-on: למדוד
turn: לפנות
turn-back: לחזור
turn-off: לכבות
turn-out: להתברר
underestimate: להמעיט בערך
understand: להבין
unpack: לפרוק
unplug: לנתק
unravel: לפענח
update: לעדכן
use: להשתמש
value-verb: להעריך
vanish: להיעלם
vindicate: להצדיק
visit: לבקר
wait: לחכות
wake-up: להתעורר
walk: ללכת ברגל
want: לרצות
warn: להזהיר
wash: לשטוף
waste: לבזבז
watch: לראות
weaken: להחליש
wear: ללבוש
whisper: ללחוש
win: לזכות
wish: הלוואי
withdraw: לסגת
wonder: לתהות
work: לעבוד
work-function: לעבוד
worry: לדאוג
worry-someone: להדאיג
write: לכתוב
yawn: לפהק
ability: יכולת
accident: תאונה
accountant: רואה חשבון
accuracy: דיוק
address: כתובת
admirer: מעריץ
advantage: יתרון
advertising: פרסום
advice: עצה
afternoon: אחרי הצהריים
agility: זריזות
agreement: הסכם
airline: חברת תעופה
airport: שדה תעופה
alarm-clock: שעון מעורר
amateur: חובבן
amazement: תדהמה
amount: כמות
animal: חיה
ankle: קרסול
annex: אגף
anniversary: יום השנה
anonymity: אנונימיות
answer-noun: תשובה
anthology: אנתולוגיה
anthropology: אנתרופולוגיה
apartment: דירה
apology: התנצלות
applause: מחיאות כפיים
apple: תפוח
appliance: מכשיר חשמלי
applicant: מועמד
application: בקשה
appointment: תור
apprentice: מתלמד
apprenticeship: התמחות
april: אפריל
aptitude: כישרון
architect: אדריכל
architecture: אדריכלות
area: אזור
argument-quarrel: ויכוח
armchair: כורסה
army: צבא
article: מאמר
artifact: ממצא
artist: אמן
assistant: עוזר
attention: תשומת לב
audience: קהל
authenticity: מקוריות
author: סופר
back-body: גב
backpack: תרמיל
backup: גיבוי
bag: תיק
baker: אופה
bakery: מאפייה
balcony: מרפסת
bank: בנק
banker: בנקאי
basement: מרתף
basket: סל
bathroom: חדר אמבטיה
beach: חוף ים
beard: זקן
bed: מיטה
bedroom: חדר שינה
bee: דבורה
beginner: מתחיל
beginning: התחלה
behavior: התנהגות
bell: פעמון
belongings: חפצים
bench: ספסל
beneficiary: יורש
bestseller: רב מכר
bicycle: אופניים
bill: חשבון
biodiversity: מגוון ביולוגי
biology: ביולוגיה
birthday: יום הולדת
blanket: שמיכה
blister: שלפוחית
boat: סירה
body: גוף
bone: עצם
book: ספר
booking: הזמנה
border: גבול
boss: בוס
bottle: בקבוק
bottom: תחתית
bouquet: זר
bowl: קערה
box: קופסה
bracelet: צמיד
branch: ענף
bread: לחם
breakfast: ארוחת בוקר
brevity: תמציתיות
bribe: שוחד
bridge: גשר
brochure: עלון
budget: תקציב
building: בניין
burglar: פורץ
bus: אוטובוס
butter: חמאה
button: כפתור
buyer: קונה
cabbage: כרוב
cable: כבל
cafe: בית קפה
cake: עוגה
calamity: אסון
calculation: חישוב
campaign: קמפיין
candidate: מועמד
candle: נר
canoe: קאנו
car: מכונית
carpenter: נגר
carrot: גזר
case: מקרה
castle: טירה
cat: חתול
cave: מערה
ceiling: תקרה
celebrity: ידוען
cellar: מרתף
cello: צ'לו
century: מאה
chair: כיסא
change-noun: שינוי
chapter: פרק
character-story: דמות
cheese: גבינה
cherry: דובדבן
chess: שחמט
child: ילד
chimney: ארובה
chocolate: שוקולד
circle: עיגול
claim-noun: טענה
classroom: כיתה
client: לקוח
climate: אקלים
clinic: מרפאה
clock: שעון
closet: ארון
closing-time: שעת סגירה
coal: פחם
coast: חוף
coat: מעיל
coffee: קפה
cold-noun: קור
collaboration: שיתוף פעולה
collapse-noun: קריסה
colleague: עמית
collection: אוסף
color: צבע
commodity: סחורה
communication: תקשורת
community: קהילה
companionship: חברה
company: חברה
compensation: פיצוי
competition: תחרות
complaint: תלונה
concern: שיקול
concert: קונצרט
conductor: מנצח
conference: כנס
conference-room: חדר ישיבות
confidence: ביטחון עצמי
conjecture: השערה
consternation: חרדה
constraint: אילוץ
consultation: התייעצות
contest: תחרות
contract: חוזה
contractor: קבלן
cook-noun: טבח
cookie: עוגייה
cooking: בישול
copy: עותק
copy-imitation: העתק
corner: פינה
corporation: תאגיד
correlation: מתאם
cost-noun: עלות
cottage: בקתה
counsel: עצה
country: מדינה
countryside: כפר
course-direction: מסלול
criterion: קריטריון
critic: מבקר
criticism: ביקורת
crowd: קהל
crumb: פירור
cup: כוס
curator: אוצר
current-water: זרם
curtain: וילון
customer: לקוח
cyclist: רוכב אופניים
damage: נזק
data: נתונים
date: תאריך
daughter: בת
dawn: שחר
day: יום
daytime: יום
debt: חוב
decade: עשור
deceit: רמאות
decision: החלטה
degree: מידה
delay: עיכוב
delivery: משלוח
demolition: הריסה
dentist: רופא שיניים
deposit: מקדמה
derision: לעג
desert: מדבר {midbar}
design: עיצוב
desire: רצון
desk: שולחן
dessert: קינוח
diagram: תרשים
difference: הבדל
dinner: ארוחת ערב
diploma: תעודה
director: מנהל
discount: הנחה
discovery: גילוי
dishes: כלים
dismay: אימה
dispute: מחלוקת
doctor: רופא
document: מסמך
dog: כלב
doll: בובה
door: דלת
doubt-noun: ספק
draft: טיוטה
drawback: חיסרון
drawing: ציור
dress: שמלה
driver: נהג
drought: בצורת
drudgery: טרחה
duty: חובה
eagle: עיט
ear: אוזן
economy: כלכלה
editor: עורך
egg: ביצה
electricity: חשמל
elephant: פיל
elevator: מעלית
embassy: שגרירות
employee: עובד
employer: מעסיק
end: סוף
ending: סוף
energy: אנרגיה
engine: מנוע
engineer: מהנדס
english: אנגלית
entrance: כניסה
envelope: מעטפה
environment: סביבה
equipment: ציוד
evening: ערב
evidence: ראיות
exam: מבחן
exhibition: תערוכה
experience: ניסיון
experiment: ניסוי
expert: מומחה
explanation: הסבר
explosion: פיצוץ
extent: מידה
extinction: הכחדה
eye: עין
fabric: בד
face: פנים
fact: עובדה
factory: מפעל
fame: תהילה
family: משפחה
farm: חווה
father: אבא
fatigue: עייפות
fear: פחד
fence: גדר
ferry: מעבורת
festival: פסטיבל
fever: חום
field: שדה
figure-number: נתון
figure-person: דמות
final-match: גמר
finger: אצבע
fire-blaze: שרפה
firefighter: כבאי
fireplace: אח
fish: דג
flattery: חנופה
flavor: טעם
flaw: פגם
flight: טיסה
flood: שיטפון
flower: פרח
flute: חליל
fog: ערפל
food: אוכל
food-additive: תוסף מזון
foot: רגל
forecast: תחזית
fossil: מאובן
fountain: מזרקה
friday: יום שישי
fridge: מקרר
friend: חבר
friendship: חברות
fruit: פרי
frustration: תסכול
frying-pan: מחבת
furniture: רהיטים
future: עתיד
gale: רוח סערה
gallery: גלריה
garage: מוסך
garden: גינה
gardener: גנן
garlic: שום
gate: שער
gem: אבן חן
genius: גאון
gift: מתנה
glasses: משקפיים
glove: כפפה
goalkeeper: שוער
goods: סחורה
goose: אווז
gourmet: אנין טעם
graduation: סיום הלימודים
grass: דשא
grievance: תרעומת
guest: אורח
guidebook: מדריך טיולים
guitar: גיטרה
gym: חדר כושר
habit: הרגל
hand: יד
happiness: אושר
harbor: נמל
hat: כובע
head: ראש
headline: כותרת
heart: לב
heating: חימום
hedge: גדר חיה
helicopter: מסוק
helmet: קסדה
help-noun: עזרה
hero: גיבור
hero-brave: גיבור
heroine: גיבורה
highway: כביש מהיר
hill: גבעה
holiday: חג
home: בית
honey: דבש
hospital: בית חולים
hostel: אכסניה
hotel: מלון
hour: שעה
house: בית
hunger: רעב
husband: בעל
hypothesis: השערה
ice: קרח
ice-cream: גלידה
idea: רעיון
idiosyncrasy: שיגעון
illness: מחלה
income: הכנסה
infection: זיהום
ingredient: מרכיב
inheritance: ירושה
injustice: אי צדק
insect: חרק
inside: פנים {pnim}
inspection: בדיקה
instrument: כלי נגינה
insurance: ביטוח
intention: כוונה
interest-money: ריבית
intermediary: מתווך
intuition: אינטואיציה
investigation: חקירה
investor: משקיע
invoice: חשבונית
iron: ברזל
island: אי
itinerary: מסלול
jacket: ז'קט
jam: ריבה
jargon: ז'רגון
jazz: ג'אז
job: עבודה
job-interview: ריאיון
journalism: עיתונאות
journalist: עיתונאי
journey: מסע
joy: שמחה
judge-contest: שופט
judgment: שיקול דעת
juice: מיץ
key: מפתח
kind: סוג
kitchen: מטבח
kitten: חתלתול
knack: כישרון
knife: סכין
laboratory: מעבדה
lack-noun: חוסר
ladder: סולם
lake: אגם
landlady: בעלת בית
landlord: בעל בית
language: שפה
lap: ברכיים
laptop: מחשב נייד
lawyer: עורך דין
leak-noun: נזילה
lease: חוזה שכירות
lecture: הרצאה
lesson: שיעור
letter: מכתב
lettuce: חסה
library: ספרייה
life: חיים
light: אור
light-lamp: אור
lighting: תאורה
likelihood: סבירות
list: רשימה
loan: הלוואה
logo: לוגו
loss: אובדן
luck: מזל
luggage: מזוודות
malfunction: תקלה
malice: זדון
man: גבר
manager: מנהל
manufacturer: יצרן
manuscript: כתב יד
map: מפה
marathon: מרתון
mark: סימן
market: שוק
marriage: נישואים
masterpiece: יצירת מופת
material: חומר
matter: עניין
meadow: אחו
meal: ארוחה
meaning: משמעות
meat: בשר
mechanic: מכונאי
mechanism: מנגנון
medal: מדליה
medication: תרופה
medicine: תרופה
meeting: ישיבה
melody: מנגינה
memory: זיכרון
memory-recollection: זיכרון
menu: תפריט
merger: מיזוג
merit: ערך
message: הודעה
method: שיטה
methodology: מתודולוגיה
microscope: מיקרוסקופ
middle: אמצע
midnight: חצות
milk: חלב
mill: טחנה
millionaire: מיליונר
mind: שכל
minute: דקה
mirror: מראה
mistake: טעות
misunderstanding: אי הבנה
mixture: תערובת
model-original: מודל
moment: רגע
monday: יום שני
money: כסף
month: חודש
moonlight: אור ירח
morning: בוקר
mother: אמא
motorcycle: אופנוע
mountain: הר
mountaineer: מטפס הרים
mouse: עכבר
mouth: פה
movie: סרט
museum: מוזיאון
mushroom: פטרייה
music: מוזיקה
musical-instrument: כלי נגינה
mystery: תעלומה
name: שם {shem}
nap: תנומה
necessity: הכרח
necklace: שרשרת
neighbor: שכן
neighborhood: שכונה
news: חדשות
newspaper: עיתון
night: לילה
noise: רעש
noon: צהריים
north: צפון
nose: אף
nostalgia: געגוע
note: פתק
novel: רומן
number: מספר
nurse: אחות
object: חפץ
obligation: התחייבות
ocean: אוקיינוס
offer-noun: הצעה
office: משרד
old-age: זקנה
older-brother: אח גדול
olive: זית
onion: בצל
opinion: דעה
optimist: אופטימיסט
option: אפשרות
orchard: מטע
orchestra: תזמורת
origin: מקור
outcome: תוצאה
outset: התחלה
outside: חוץ
owl: ינשוף
package: חבילה
page: עמוד
pain: כאב
painting: ציור
pan: מחבת
pancake: פנקייק
panorama: נוף
parasite: טפיל
parent: הורה
park: פארק
parrot: תוכי
part: חלק
participant: משתתף
party: מסיבה
party-contract: צד
passenger: נוסע
passport: דרכון
past-noun: עבר
pasta: פסטה
path: שביל
patience: סבלנות
patient: מטופל
payment: תשלום
peach: אפרסק
peanut: בוטן
pear: אגס
peasant: איכר
pedestrian: הולך רגל
pencil: עיפרון
peninsula: חצי אי
pension: פנסיה
people: אנשים
person: אדם
pessimist: פסימיסט
pharmacy: בית מרקחת
philanthropist: נדבן
phone: טלפון
photo: תמונה
piano: פסנתר
picnic: פיקניק
pie: פאי
piece: חתיכה
pigeon: יונה
pill: כדור
pine-tree: אורן
pineapple: אננס
pizza: פיצה
place: מקום
plan: תוכנית
plane: מטוס
planet: כוכב לכת
plant: צמח
plastic: פלסטיק
plate: צלחת
platform: רציף
plumber: אינסטלטור
plumbing: צנרת
population: אוכלוסייה
porch: מרפסת
portrait: דיוקן
possibility: אפשרות
postcard: גלויה
posterity: הדורות הבאים
pot: סיר
potato: תפוח אדמה
precision: דיוק
preconception: דעה קדומה
predecessor: קודם
presentation: מצגת
price: מחיר
printer: מדפסת
prize: פרס
problem: בעיה
procedure: הליך
profession: מקצוע
professional-noun: איש מקצוע
professor: פרופסור
profit: רווח
profitability: רווחיות
progress: התקדמות
project: פרויקט
proof: הוכחה
proposal: הצעה
proposition: הצעה
publisher: הוצאה לאור
pumpkin: דלעת
puppy: כלבלב
purpose: מטרה
qualm: היסוס
queen: מלכה
question: שאלה
radiator: רדיאטור
rain: גשם
rainbow: קשת
raincoat: מעיל גשם
reader: קורא
reason: סיבה
reassurance: תחושת ביטחון
receipt: קבלה
recipe: מתכון
recluse: מתבודד
reconciliation: פיוס
refrigerator: מקרר
refund: החזר
region: אזור
remark: הערה
remorse: חרטה
removal: הסרה
rent-noun: שכר דירה
repair-noun: תיקון
report: דוח
reproach: תוכחה
requirement: דרישה
research: מחקר
researcher: חוקר
resemblance: דמיון
reservation: הזמנה
resident: תושב
resilience: חוסן
resource: משאב
restaurant: מסעדה
restoration: שיקום
restroom: שירותים
result: תוצאה
rice: אורז
rift: קרע
right-entitlement: זכות
ring: טבעת
risk: סיכון
river: נהר
road: כביש
rock: אבן
room: חדר
roommate: שותף
route: מסלול
routine: שגרה
rug: שטיח
rule: כלל
rumor: שמועה
runner: רץ
sacrifice: הקרבה
safety: בטיחות
sailor: מלח {malakh}
salad: סלט
salary: משכורת
sale: מכירה {mekhira}
salt: מלח
sample: דוגמה
sandal: סנדל
sandwich: כריך
sarcasm: סרקזם
saturday: שבת
sauce: רוטב
savings: חסכונות
scarf: צעיף
schedule: לוח זמנים
scholarship: מלגה
school: בית ספר
science: מדע
scientist: מדען
scooter: קטנוע
screenplay: תסריט
seat: מושב
second-time: שנייה
seed: זרע
seedling: שתיל
seller: מוכר
seminar: סמינר
sequel: המשך
service-transport: שירות
setback: מכשול
shame: בושה
share-stock: מניה
shelf: מדף
shift: משמרת
ship: אונייה
shirt: חולצה
shoe: נעל
shoelace: שרוך
shower: מקלחת
side: צד
side-effect: תופעת לוואי
silence: שקט
silhouette: צללית
simplicity: פשטות
situation: מצב
sketch: סקיצה
sketchbook: מחברת סקיצות
sleep-noun: שינה
slice: פרוסה
smell-noun: ריח
smile-noun: חיוך
snail: חילזון
snowstorm: סופת שלגים
soap: סבון
soccer: כדורגל
sofa: ספה
soil: אדמה
solitude: בדידות
solution: פתרון
son: בן
song: שיר
sorrow: צער
soul: נשמה
soup: מרק
south: דרום
souvenir: מזכרת
species: מין
specimen: דגימה
speech: נאום
spelling: כתיב
spice: תבלין
spider: עכביש
spontaneity: ספונטניות
spoon: כף
spoonful: כף
spring: אביב
stain: כתם
staircase: גרם מדרגות
stairs: מדרגות
stamina: סיבולת
star: כוכב
state: מצב
station: תחנה
steel: פלדה
stew: תבשיל
stomachache: כאב בטן
store: חנות
storm: סערה
story: סיפור
stove: כיריים
stranger: זר {zar}
street: רחוב
strength: כוח
stress: מתח
strong-point: צד חזק
student: סטודנט
studio: סטודיו
study-noun: מחקר
subordinate: כפוף
subsidy: סובסידיה
subtitle: כתובית
suburb: פרבר
success: הצלחה
sugar: סוכר
suit: חליפה
suitcase: מזוודה
summer: קיץ
summit: פסגה
sunday: יום ראשון
sunrise: זריחה
sunset: שקיעה
supplier: ספק {sapak}
suspension: השבתה
sweater: סוודר
synopsis: תקציר
table: שולחן
tactic: טקטיקה
talent: כישרון
task: משימה
taxi: מונית
tea: תה
teacher: מורה
tear: דמעה
technical-drawing: שרטוט
telescope: טלסקופ
temptation: פיתוי
tenacity: נחישות
tenant: שוכר
tennis: טניס
terms: תנאים
terrace: מרפסת
terrain: שטח
theater: תיאטרון
theory: תיאוריה
thermometer: מדחום
thesis: תזה
thief: גנב
thing: דבר
thirst: צמא
ticket: כרטיס
tide: גאות
time: זמן
time-occasion: פעם
times-period: תקופה
timidity: ביישנות
tomato: עגבנייה
tone: טון
top: פסגה
tourist: תייר
towel: מגבת
town: עיר
traffic: תנועה
traffic-light: רמזור
train: רכבת
tram: חשמלית
traveler: מטייל
tree: עץ
trifle: עניין פעוט
trip: טיול
truck: משאית
trust-noun: אמון
truth: אמת
tuesday: יום שלישי
tulip: צבעוני
tunnel: מנהרה
umbrella: מטרייה
university: אוניברסיטה
use-benefit: תועלת
vaccine: חיסון
valley: עמק
value: ערך
van: מסחרית
vase: אגרטל
vegetable: ירק
vegetation: צמחייה
ventilation: אוורור
verge: סף
vicinity: סביבה
village: כפר
villager: תושב כפר
vinegar: חומץ
violet: סיגלית
violin: כינור
virtuoso: וירטואוז
visa: ויזה
visit-noun: ביקור
visitor: מבקר
voice: קול
volcano: הר געש
volunteer: מתנדב
wage: שכר
wait-noun: המתנה
waiter: מלצר
walk-noun: הליכה
wallet: ארנק
warning: אזהרה
washing-machine: מכונת כביסה
watch-noun: שעון
water: מים
waterfall: מפל
waterfront: קו המים
wave: גל
way: אופן
way-route: דרך
website: אתר
wedding: חתונה
wedding-dress: שמלת כלה
weed: עשב שוטה
week: שבוע
whale: לווייתן
wheat: חיטה
wife: אישה
wildflower: פרח בר
wind: רוח
window: חלון
winner: זוכה
winter: חורף
woman: אישה
wood: עץ
word: מילה
work-noun: עבודה
worker: פועל
workshop: סדנה
world: עולם
wound: פצע
wrist: פרק יד
writer: סופר
yacht: יאכטה
year: שנה
yoga: יוגה
younger-sister: אחות קטנה
youth: נעורים
zoology: זואולוגיה
able: מסוגל
absurd: אבסורדי
accustomed: רגיל
additional: נוסף
affordable: זול
afraid: חושש
aghast: מזועזע
allergic: אלרגי
alone: לבד
ancient: עתיק
annual: שנתי
antique: עתיק
apprehensive: מודאג
arduous: מפרך
asleep: ישן {yashen}
astonished: נדהם
austere: סגפני
averse: מתנגד
bad: גרוע
beautiful: יפה
big: גדול
black: שחור
blue: כחול
brave: אמיץ
bright: מואר
brown: חום {khum}
bureaucratic: בירוקרטי
busy: עסוק
callous: אטום
candid: כן
certain: בטוח
cheap: זול
chilly: קריר
clean: נקי
clear: ברור
close-adj: קרוב
closed: סגור
coastal: חופי
cognitive: קוגניטיבי
cold: קר
comfortable: נוח
conciliatory: פייסני
conscientious: מסור
contemporary: עכשווי
contractual: חוזי
convenient: נוח
convinced: משוכנע
correct: נכון
counterproductive: מזיק
cozy: נעים
credible: מהימן
crowded: צפוף
curious: סקרן
cynical: ציני
daily: יומיומי
dangerous: מסוכן
daunting: מרתיע
dear: יקר
delicious: טעים
delighted: מרוצה מאוד
demanding: תובעני
dense: סמיך
derelict: מוזנח
detailed: מפורט
detrimental: מזיק
different: שונה
difficult: קשה
disparaging: מזלזל
distant: רחוק
dry: יבש
durable: עמיד
easy: קל
eccentric: תמהוני
elaborate: מושקע
elated: נרגש
elderly: קשיש
elegant: אלגנטי
embarrassed: נבוך
eminent: נודע
empty: ריק
energetic: נמרץ
enormous: ענקי
entitled: זכאי
ephemeral: חולף
ethical: מוסרי
exhausted: מותש
exhausting: מתיש
expensive: יקר
experienced: מנוסה
extra: נוסף
fake: מזויף
familiar: מוכר {mukar}
famous: מפורסם
fascinating: מרתק
faulty: פגום
favorite: אהוב
ferocious: אימתני
financial: כספי
fine-acceptable: בסדר
first: ראשון
fixed: קבוע
flexible: גמיש
forgetful: שכחן
forlorn: גלמוד
formal: רשמי
former-first: הראשון
formidable: מרשים
free-of-charge: חינם
fresh: טרי
fried: מטוגן
full: מלא
furious: זועם
future-adj: עתידי
generous: נדיב
gentle: עדין
genuine: אמיתי
glad: שמח
gloomy: מדוכדך
good: טוב
great-degree: גדול
green: ירוק
haphazard: אקראי
happy: שמח
harmless: לא מזיק
haughty: יהיר
heavy: כבד
heavy-intense: כבד
helpful: מועיל
heroic: גיבור
high: גבוה
horrible: נורא
hostile: עוין
hot: חם
huge: עצום
human: אנושי
hungry: רעב {ra'ev}
icy: קפוא
immense: עצום
impeccable: מושלם
imperceptible: בלתי מורגש
impossible: בלתי אפשרי
independent: בלתי תלוי
indignant: נרגז
inexcusable: בלתי נסלח
infallible: מושלם
ingenious: גאוני
inscrutable: מסתורי
insensitive: חסר רגישות
insightful: מעמיק
ironic: אירוני
isolated: מנותק
knowledgeable: בקיא
large: גדול
last: אחרון
last-previous: שעבר
lasting: מתמשך
late: מאחר
latter: השני
lazy: עצלן
likely: סביר
limitless: בלתי מוגבל
local: מקומי
lonely: בודד
long: ארוך
lost: אבוד
loud: רועש
low: נמוך
ludicrous: מגוחך
lyrical: פיוטי
magnanimous: אצילי
magnificent: נהדר
main: ראשי
married: נשוי
meager: דל
medieval: מימי הביניים
melancholy: נוגה
meteorological: מטאורולוגי
methodical: שיטתי
meticulous: מוקפד
mild: קל
mistaken: טועה
modern: מודרני
modest-small: צנוע
monotonous: חדגוני
monthly: חודשי
naive: תמים
narrow: צר
near-adj: קרוב
necessary: נחוץ
negligible: זניח
new: חדש
next: הבא
nice: נחמד
noisy: רועש
numb: חסר תחושה
obliged: חייב
offended: פגוע
old: ישן
only-adj: יחיד
optimistic: אופטימי
opulent: מפואר
orange-color: כתום
ornate: מעוטר
outmoded: מיושן
painstaking: קפדני
paramount: חשוב מכול
perceptive: חד אבחנה
perfect: מושלם
phenomenal: מסחרר
plain: פשוט
plausible: סביר
pleasant: נעים
poisonous: רעיל
popular: פופולרי
possible: אפשרי
precious: יקר
prestigious: יוקרתי
profound: עמוק
prohibitive: גבוה מדי
prone: מועד
proud: גאה
public: פומבי
punctual: דייקן
quiet: שקט {shaket}
rare: נדיר
raw: נא
ready: מוכן
realistic: מציאותי
reasonable: סביר
red: אדום
refreshing: מרענן
regular: סדיר
reliable: אמין
relieved: חש הקלה
remarkable: מרשים
resounding: סוער
retired: בפנסיה
rickety: רעוע
right-person: צודק
rural: כפרי
safe: בטוח
salty: מלוח
same: אותו
sarcastic: סרקסטי
satisfied: מרוצה
scared: מבוהל
second: שני {sheni}
sedentary: יושבני
sensible: הגיוני
sentimental: סנטימנטלי
serious: רציני
sharp: חד
short: קצר
sick: חולה
small: קטן
smooth: חלק {khalak}
soft: רך
solar: סולרי
sole: יחיד
solitary: בודד
spacious: מרווח
spare: רזרבי
special: מיוחד
spicy: חריף
spontaneous: ספונטני
steep: תלול
still-motionless: ללא תנועה
strange: מוזר
stray: משוטט
stressful: מלחיץ
strict: קשוח
stringent: מחמיר
structural: מבני
stuffy: מחניק
suburban: פרברי
superficial: שטחי
superfluous: מיותר
surprised: מופתע
tacit: שבשתיקה
tactful: רגיש
talented: מוכשר
tall: גבוה
technical: טכני
tedious: מייגע
third: שלישי
thoughtful: מתחשב
timid: ביישן
tiny: זעיר
tired: עייף
touched: נרגש
tranquil: שליו
treacherous: בוגדני
true: נכון
unable: לא מסוגל
unaware: לא מודע
uncanny: מצמרר
unemployed: מובטל
unequivocal: חד משמעי
unexpected: בלתי צפוי
unlikely: לא סביר
unnerving: מטריד
unusual: חריג
upset: פגוע
urban: עירוני
urgent: דחוף
useful: מועיל
useless: חסר תועלת
warm: חם
wary: חשדן
wealthy: עשיר
well-paid: מכניס
white: לבן
whole: שלם
wild: בר
wise: נבון
wooden: מעץ
worth: שווה
young: צעיר
abroad: בחוץ לארץ
admittedly: אמנם
again: שוב
ahead: קדימה
all-the-more: עוד יותר
almost: כמעט
already: כבר
always: תמיד
anyway: ממילא
at-first: בהתחלה
at-least: לפחות
at-that-time: אז
away: הלאה
back: בחזרה
barely: בקושי
beforehand: מראש
bravely: באומץ
by-mistake: בטעות
calmly: בשלווה
carefully: בזהירות
clearly: ברור
completely: לגמרי
confidently: בביטחון
constantly: כל הזמן
correctly: נכון
desperately: נואשות
differently: אחרת
diligently: בשקדנות
earlier: קודם
early: מוקדם
easily: בקלות
enormously: מאוד
entirely: לגמרי
eventually: בסופו של דבר
ever: פעם
everywhere: בכל מקום
exactly: בדיוק
far: רחוק
fiercely: בעוז
finally: סוף סוף
first-adv: קודם
first-time: לראשונה
fluently: באופן שוטף
for-free: בחינם
formerly: בעבר
frankly: בכנות
generally: בדרך כלל
generously: בנדיבות
gently: בעדינות
gladly: בשמחה
happily: בהנאה
hard-adv: קשה
hardly: בקושי
hardly-ironic: לא בדיוק
heavily: חזק
here: כאן
high-adv: גבוה
hysterically: בהיסטריה
immediately: מיד
in-detail: בפירוט
in-person: באופן אישי
incidentally: אגב
indefinitely: עד להודעה חדשה
inside-adv: בפנים
instinctively: אינסטינקטיבית
irrevocably: לצמיתות
just: הרגע
last-night: אמש
late-adv: מאוחר
later: אחר כך
legally: כחוק
long-ago: מזמן
long-time: הרבה זמן
loudly: בקול רם
necessarily: בהכרח
nervously: בחשש
never: אף פעם
nevertheless: בכל זאת
normally: בדרך כלל
notoriously: כידוע
now: עכשיו
of-course: כמובן
often: לעתים קרובות
on-reflection: במחשבה שנייה
on-time: בזמן {ba-zman}
once: פעם
once-formerly: פעם
one-day: יום אחד
online: באינטרנט
outdoors: בחוץ
outside-adv: בחוץ
overnight: בן לילה
patiently: בסבלנות
perhaps: אולי
precisely: בדיוק
probably: כנראה
proudly: בגאווה
quickly: מהר
quietly: בשקט
quite-possibly: בהחלט ייתכן
rarely: לעתים רחוקות
rather: די
really: באמת
reluctantly: בחוסר רצון
respectively: בהתאמה
right-direction: ימינה
secretly: בסתר
seldom: לעתים רחוקות
significantly: משמעותית
silently: בשתיקה
simply: פשוט
slightly: מעט
slowly: לאט
smugly: בזחיחות
sometimes: לפעמים
somewhat: במקצת
soon: בקרוב
still: עדיין
substantially: במידה ניכרת
suddenly: פתאום
sufficiently: מספיק
surreptitiously: בחשאי
terribly: נורא
there: שם
today: היום
together: יחד
tomorrow: מחר
tonight: הערב
twice: פעמיים
unfortunately: למרבה הצער
unusually: במיוחד
upstairs: למעלה
usually: בדרך כלל
warmly: בחום
well: היטב
wholly: לחלוטין
wistfully: בערגה
yesterday: אתמול
yet: עדיין
