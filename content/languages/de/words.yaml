mia: Mia
ms-novak: Frau Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Herr Silva
omar: Omar
tom: Tom
cairo: Kairo
canada: Kanada
india: Indien
paris: Paris
tokyo: Tokio
a-few: ein paar
a-little: ein bisschen
about: über
about-to: kurz davor
across: quer durch
after: nach
against: gegen
ago: vor
all: alle
along: entlang
also: auch
although: obwohl
among: unter
and: und
any: irgendein
anyone: irgendjemand
anything: irgendetwas
anything-but: alles andere als
around: um
as: wie
as-if: als ob
as-long-as: solange
as-soon-as: sobald
at: an
because: weil
because-of: wegen
before: vor
behind: hinter
between: zwischen
both: beide
but: aber
but-rather: sondern
by: durch
congratulations: herzlichen Glückwunsch
despite: trotz
down: hinunter
during: während
each-other: einander
eight: acht
either: entweder
enough: genug
even: sogar
even-if: auch wenn
every: jeder
everyone: alle
everything: alles
excuse-me: entschuldigen Sie
far-from: keineswegs
few: wenige
five: fünf
for: für
for-duration: lang
forty: vierzig
four: vier
from: von
he: er
her: ihr
his: sein
how: wie
how-long: wie lange
how-many: wie viele
how-much: wie viel
however: jedoch
i: ich
if: wenn
in: in
in-accordance-with: gemäß
in-case: falls
in-front: vor
in-terms-of: hinsichtlich
in-view-of: angesichts
instead-of: statt
into: in
it: es
its: sein
judging-by: nach … zu urteilen
just-as: so wie
least: am wenigsten
less: weniger
let-alone: geschweige denn
like-similar: wie
little-amount: wenig
many: viele
million: die Million
more: mehr
most: am meisten
much: viel
my: mein
near: in der Nähe
neither: weder
next-to: neben
nine: neun
no: nein
no-matter: egal
no-sooner: kaum
nobody: niemand
none: kein
nor: noch
not: nicht
nothing: nichts
oclock: Uhr
of: von
on: auf
on-condition-that: unter der Bedingung
one: eins
one-general: man
only: nur
or: oder
other: andere
otherwise: sonst
our: unser
out: aus
outside-of: außerhalb
over: über
owing-to: aufgrund
own: eigen
please: bitte
plenty: reichlich
provided-that: vorausgesetzt
self: selbst
several: mehrere
she: sie
since: seit
six: sechs
so: deshalb
so-degree: so
so-that: damit
some: einige
someone: jemand
something: etwas
sorry: Entschuldigung
such: solch
ten: zehn
than: als
thank-you: danke
that: das da
that-clause: dass
their: ihr
then: dann
they: sie
thirty: dreißig
this: dieser
three: drei
through: durch
throughout: die ganze Zeit über
thus: so
to: zu
too: zu
toward: in Richtung
twelve: zwölf
twenty: zwanzig
two: zwei
under: unter
unless: es sei denn
until: bis
up: hinauf
very: sehr
we: wir
what: was
whatever: was auch immer
when: wann
when-link: wenn
where: wo
where-from: woher
where-link: wo
where-to: wohin
whereas: während
wherever: wo auch immer
whether: ob
which: welcher
whichever: welcher auch immer
while: während
who: wer
whoever: wer auch immer
whose: wessen
whose-link: dessen
why: warum
with: mit
with-all-due-respect: bei allem Respekt
with-regard-to: bezüglich
within: innerhalb
without: ohne
yes: ja
you: du
you-plural: ihr
your: dein
abhor: verabscheuen
accept: annehmen
accrue: anfallen
act: handeln
add: hinzufügen
adhere: einhalten
admire: bewundern
admit: zugeben
adore: über alles lieben
affect: beeinträchtigen
afford: sich leisten
agree-consent: einwilligen
alleviate: lindern
allot: vorsehen
analyze: analysieren
announce: mitteilen
answer: antworten
apologize: sich entschuldigen
appear: erscheinen
appreciate: zu schätzen wissen
argue: streiten
arise: aufkommen
arrest: festnehmen
arrive: ankommen
ask: fragen
ask-for: bitten um
ask-request: bitten
attack: angreifen
attend: teilnehmen
attract: anlocken
automate: automatisieren
avoid: meiden
babysit: babysitten
bake: backen
bark: bellen
be: sein
become: werden
beg: anflehen
begin: beginnen
believe: glauben
belong: gehören
bequeath: vermachen
blame: beschuldigen
blow: wehen
boil: kochen
book-verb: reservieren
borrow: ausleihen
break-down: kaputtgehen
break-intransitive: zerbrechen
bring: bringen
brood: grübeln
build: bauen
burn: verbrennen
burn-intransitive: anbrennen
buy: kaufen
call: anrufen
call-name: nennen
calm-verb: beruhigen
can: können
cancel: absagen
carry: tragen
catch: fangen
catch-fire: Feuer fangen
catch-transport: erwischen
cause: verursachen
celebrate: feiern
change: ändern
change-intransitive: sich ändern
change-mind: es sich anders überlegen
charge-battery: aufladen
cheat-swindle: betrügen
check: prüfen
chew: kauen
choose: wählen
chop: hacken
clap: klatschen
clean-verb: reinigen
clear-disperse: sich lichten
climb: klettern
close: schließen
clutch: umklammern
collaborate: zusammenarbeiten
collect: sammeln
collide: zusammenstoßen
come: kommen
commute: pendeln
compare: vergleichen
complain: sich beschweren
complicate: erschweren
comply: einhalten
concede: einräumen
concentrate: sich konzentrieren
conclude: folgern
condone: billigen
confess: gestehen
confide: sich anvertrauen
confirm: bestätigen
confuse-mix-up: verwechseln
consider: erwägen
consider-regard: halten für
consult: konsultieren
contain: enthalten
continue: weitermachen
cook: kochen
cooperate: zusammenarbeiten
cost: kosten
cough: husten
crawl: kriechen
create: schaffen
creep: schleichen
criticize: kritisieren
cross: überqueren
cry: weinen
cut: schneiden
damage-verb: beschädigen
dance: tanzen
daydream: vor sich hin träumen
deceive: täuschen
decide: entscheiden
decline: ablehnen
decorate: verzieren
deliver: liefern
demand: verlangen
demolish: abreißen
depend: abhängen
deprive: berauben
descend: hinuntersteigen
describe: beschreiben
design-verb: entwerfen
destroy: zerstören
die: sterben
diminish: schwinden
dine: speisen
disappear: verschwinden
discover: entdecken
discuss: besprechen
disperse: sich zerstreuen
do: machen
donate: spenden
draw: zeichnen
drink: trinken
drive: fahren
drown: ertrinken
dye: färben
eat: essen
ebb: zurückgehen
echo-verb: hallen
edit: redigieren
emulate: nacheifern
end-verb: enden
enter: betreten
estimate: schätzen
evoke: wachrufen
exaggerate: übertreiben
examine: untersuchen
excuse-verb: entschuldigen
exist: es gibt
exit: hinausgehen
expect: erwarten
expire: ablaufen
explain: erklären
express: äußern
fabricate: erfinden
fail: scheitern
fail-to: versäumen
fall: fallen
fall-asleep: einschlafen
fear-verb: fürchten
feed: füttern
feel: sich fühlen
feign: vortäuschen
fight: kämpfen
finance-verb: finanzieren
find: finden
finish: beenden
finish-rank: einen Platz belegen
fish-verb: angeln
fit: passen
fix: reparieren
flatter: schmeicheln
flicker: flackern
flourish: gedeihen
fluctuate: schwanken
fly: fliegen
follow: folgen
follow-advice: befolgen
follow-logically: folgen aus
forfeit: einbüßen
forget: vergessen
forgive: verzeihen
formulate: formulieren
frown: die Stirn runzeln
fry: braten
fulfill: erfüllen
gasp: nach Luft schnappen
gather: sich versammeln
gaze: blicken
get: bekommen
giggle: kichern
give: geben
gnaw: nagen
go: gehen
go-out: weggehen
go-shopping: einkaufen gehen
grab: ergreifen
grow: wachsen
grow-up: aufwachsen
grumble: murren
haggle: feilschen
hand-out: verteilen
hand-verb: überreichen
hang: hängen
happen: passieren
harm-verb: schaden
hate: hassen
have: haben
hear: hören
help: helfen
herald: ankündigen
hesitate: zögern
hinder: behindern
hire: einstellen
hit: schlagen
hold: halten
hold-event: abhalten
honk: hupen
huddle: sich drängen
hug: umarmen
hunt: jagen
hurt-injure: verletzen
identify: erkennen
ignore: ignorieren
include: enthalten
influence-verb: beeinflussen
inherit: erben
insist: bestehen auf
inspire: inspirieren
interrupt: unterbrechen
interview-verb: interviewen
invite: einladen
iron-verb: bügeln
itch: jucken
keep: behalten
keep-store: aufbewahren
kiss: küssen
knit: stricken
know: wissen
know-person: kennen
lack: fehlen
lament: beklagen
land-verb: landen
last-verb: dauern
laugh: lachen
lead-to: führen zu
learn: lernen
leave: verlassen
leave-behind: zurücklassen
leave-in-state: hinterlassen
lend: leihen
let: lassen
lie: liegen
like: mögen
listen: zuhören
live: leben
lock: abschließen
look: schauen
look-for: suchen
look-seem: aussehen
lose: verlieren
lose-game: verlieren
love: lieben
maintain: pflegen
make: machen
manage: schaffen
march-verb: marschieren
may: könnte
may-allowed: dürfen
mean: bedeuten
measure: messen
mediate: vermitteln
meet: treffen
meet-satisfy: erfüllen
melt: schmelzen
mention: erwähnen
misplace: verlegen
miss: verpassen
miss-event: verpassen
misunderstand: missverstehen
move: sich bewegen
multiply: sich mehren
must: müssen
must-deduction: müssen
need: brauchen
neglect: vernachlässigen
nod: nicken
notice: bemerken
obey: gehorchen
offend: kränken
offer: anbieten
open: öffnen
order: bestellen
outweigh: überwiegen
overestimate: überschätzen
oversee: beaufsichtigen
own-verb: besitzen
pack: packen
paint: streichen
pass: vorbeifahren
pass-exam: bestehen
pay: bezahlen
peel: schälen
perch: hocken
pin-verb: heften
plan-verb: planen
play: spielen
play-music: spielen
plummet: abstürzen
plunge: sich stürzen
portray: darstellen
postpone: verschieben
pounce: sich stürzen auf
pound-beat: klopfen
practice-verb: üben
praise: loben
prefer: bevorzugen
prepare: vorbereiten
press: drücken
print: drucken
prolong: verlängern
promise: versprechen
pronounce: aussprechen
protect: schützen
prove: beweisen
provoke: auslösen
publish: veröffentlichen
pull: ziehen
push: schieben
put: legen
rain-verb: regnen
raise: erhöhen
raise-question: aufwerfen
reach: erreichen
read: lesen
realize: merken
reassure: ermutigen
rebuild: wiederaufbauen
rebuke: zurechtweisen
receive: erhalten
recognize: erkennen
recommend: empfehlen
reduce: verringern
refund-verb: erstatten
refuse: sich weigern
register: sich anmelden
regret: bedauern
reject: ablehnen
relax: sich entspannen
rely: angewiesen sein
remain: bleiben
remember: sich erinnern
reminisce: in Erinnerungen schwelgen
remove: entfernen
renew: verlängern
renovate: renovieren
rent-verb: mieten
repair: reparieren
repay: zurückzahlen
reply: antworten
report-verb: berichten
require: verlangen
rescue: retten
resent: übel nehmen
resign: kündigen
respect-verb: respektieren
respond: reagieren
return: zurückkommen
revise: überarbeiten
ring-verb: klingeln
rise: steigen
rub: reiben
ruin: ruinieren
rumble: rumpeln
run: laufen
run-away: weglaufen
rush-in: hereinstürmen
rustle: rascheln
sacrifice-verb: opfern
sail: segeln
save: retten
save-economize: sparen
save-money: sparen
say: sagen
scrutinize: genau prüfen
search: suchen
search-through: durchsuchen
see: sehen
seem: scheinen
sell: verkaufen
send: schicken
serve: servieren
set-clock: stellen
share: teilen
shave: sich rasieren
shimmer: schimmern
should: sollen
shout: rufen
show: zeigen
shrink: schrumpfen
sigh: seufzen
sign: unterschreiben
sing: singen
singe: ansengen
sink-verb: sinken
sit: sitzen
sit-down: sich setzen
skew: verzerren
sleep: schlafen
smell: riechen
smile: lächeln
snore: schnarchen
solve: lösen
sound-verb: klingen
speak: sprechen
speculate: rätseln
spend: ausgeben
spend-time: verbringen
sprout: keimen
squander: verschleudern
stand: stehen
stand-up: aufstehen
stare: starren
start: anfangen
stay: bleiben
steal: stehlen
step-verb: treten
stipulate: festlegen
stir: rühren
stop: halten
stop-doing: aufhören
study: studieren
submit: einreichen
subsidize: bezuschussen
substantiate: belegen
succeed: gelingen
succumb: erliegen
suffer: leiden
suffice: genügen
suggest: vorschlagen
support: unterstützen
survive: überleben
suspect: vermuten
swap: tauschen
sweep: fegen
swim: schwimmen
take: nehmen
take-medicine: einnehmen
take-out: hervorholen
take-part: teilnehmen
take-somewhere: bringen
take-time: dauern
take-transport: nehmen
talk: reden
taste-verb: probieren
teach: beibringen
teem: wimmeln
tell: sagen
tell-instruct: auffordern
tend: neigen
test-verb: überprüfen
thank: danken
think: denken
throw: werfen
tidy-verb: aufräumen
tie: binden
touch: berühren
translate: übersetzen
travel: reisen
treat-medically: behandeln
trust: vertrauen
try: versuchen
try-on: anprobieren
turn: abbiegen
turn-back: umkehren
turn-off: ausschalten
turn-out: sich herausstellen
underestimate: unterschätzen
understand: verstehen
unpack: auspacken
unplug: ausstecken
unravel: lösen
update: aktualisieren
use: benutzen
value-verb: schätzen
vanish: verschwinden
vindicate: recht geben
visit: besuchen
wait: warten
wake-up: aufwachen
walk: zu Fuß gehen
want: wollen
warn: warnen
wash: waschen
waste: verschwenden
watch: sich ansehen
weaken: schwächen
wear: tragen
whisper: flüstern
win: gewinnen
wish: wünschen
withdraw: zurücktreten
wonder: sich fragen
work: arbeiten
work-function: funktionieren
worry: sich Sorgen machen
worry-someone: beunruhigen
write: schreiben
yawn: gähnen
ability: die Fähigkeit
accident: der Unfall
accountant: der Buchhalter
accuracy: die Genauigkeit
address: die Adresse
admirer: der Verehrer
advantage: der Vorteil
advertising: die Werbung
advice: der Rat
afternoon: der Nachmittag
agility: die Gewandtheit
agreement: die Vereinbarung
airline: die Fluggesellschaft
airport: der Flughafen
alarm-clock: der Wecker
amateur: der Amateur
amazement: das Erstaunen
amount: die Menge
animal: das Tier
ankle: der Knöchel
annex: der Anbau
anniversary: der Jahrestag
anonymity: die Anonymität
answer-noun: die Antwort
anthology: die Anthologie
anthropology: die Anthropologie
apartment: die Wohnung
apology: die Entschuldigung
applause: der Beifall
apple: der Apfel
appliance: das Gerät
applicant: der Bewerber
application: der Antrag
appointment: der Termin
apprentice: der Lehrling
apprenticeship: die Lehre
april: der April
aptitude: die Begabung
architect: der Architekt
architecture: die Architektur
area: die Gegend
argument-quarrel: der Streit
armchair: der Sessel
army: die Armee
article: der Artikel
artifact: das Artefakt
artist: der Künstler
assistant: der Assistent
attention: die Aufmerksamkeit
audience: das Publikum
authenticity: die Echtheit
author: der Autor
back-body: der Rücken
backpack: der Rucksack
backup: die Sicherungskopie
bag: die Tasche
baker: der Bäcker
bakery: die Bäckerei
balcony: der Balkon
bank: die Bank
banker: der Bankier
basement: der Keller
basket: der Korb
bathroom: das Bad
beach: der Strand
beard: der Bart
bed: das Bett
bedroom: das Schlafzimmer
bee: die Biene
beginner: der Anfänger
beginning: der Anfang
behavior: das Verhalten
bell: die Glocke
belongings: die Sachen
bench: die Bank
beneficiary: der Erbe
bestseller: der Bestseller
bicycle: das Fahrrad
bill: die Rechnung
biodiversity: die Artenvielfalt
biology: die Biologie
birthday: der Geburtstag
blanket: die Decke
blister: die Blase
boat: das Boot
body: der Körper
bone: der Knochen
book: das Buch
booking: die Buchung
border: die Grenze
boss: der Chef
bottle: die Flasche
bottom: der Boden
bouquet: der Strauß
bowl: die Schüssel
box: der Karton
bracelet: das Armband
branch: der Ast
bread: das Brot
breakfast: das Frühstück
brevity: die Kürze
bribe: das Schmiergeld
bridge: die Brücke
brochure: die Broschüre
budget: das Budget
building: das Gebäude
burglar: der Einbrecher
bus: der Bus
butter: die Butter
button: die Taste
buyer: der Käufer
cabbage: der Kohl
cable: das Kabel
cafe: das Café
cake: der Kuchen
calamity: das Unglück
calculation: die Berechnung
campaign: die Kampagne
candidate: der Bewerber
candle: die Kerze
canoe: das Kanu
car: das Auto
carpenter: der Tischler
carrot: die Karotte
case: der Fall
castle: die Burg
cat: die Katze
cave: die Höhle
ceiling: die Decke
celebrity: die Berühmtheit
cellar: der Keller
cello: das Cello
century: das Jahrhundert
chair: der Stuhl
change-noun: die Veränderung
chapter: das Kapitel
character-story: die Figur
cheese: der Käse
cherry: die Kirsche
chess: das Schach
child: das Kind
chimney: der Schornstein
chocolate: die Schokolade
circle: der Kreis
claim-noun: die Behauptung
classroom: das Klassenzimmer
client: der Kunde
climate: das Klima
clinic: die Klinik
clock: die Uhr
closet: der Schrank
closing-time: der Feierabend
coal: die Kohle
coast: die Küste
coat: der Mantel
coffee: der Kaffee
cold-noun: die Kälte
collaboration: die Zusammenarbeit
collapse-noun: der Zusammenbruch
colleague: der Kollege
collection: die Sammlung
color: die Farbe
commodity: die Ware
communication: die Kommunikation
community: die Gemeinschaft
companionship: die Gesellschaft
company: die Firma
compensation: die Entschädigung
competition: der Wettbewerb
complaint: die Beschwerde
concern: das Anliegen
concert: das Konzert
conductor: der Dirigent
conference: die Konferenz
conference-room: der Konferenzraum
confidence: das Selbstvertrauen
conjecture: die Spekulation
consternation: die Bestürzung
constraint: der Zwang
consultation: die Rücksprache
contest: der Wettbewerb
contract: der Vertrag
contractor: der Auftragnehmer
cook-noun: der Koch
cookie: der Keks
cooking: das Kochen
copy: das Exemplar
copy-imitation: die Kopie
corner: die Ecke
corporation: der Konzern
correlation: die Korrelation
cost-noun: die Kosten
cottage: das Häuschen
counsel: der Rat
country: das Land
countryside: das Land
course-direction: der Lauf
criterion: das Kriterium
critic: der Kritiker
criticism: die Kritik
crowd: die Menschenmenge
crumb: der Krümel
cup: die Tasse
curator: der Kurator
current-water: die Strömung
curtain: der Vorhang
customer: der Kunde
cyclist: der Radfahrer
damage: der Schaden
data: die Daten
date: das Datum
daughter: die Tochter
dawn: das Morgengrauen
day: der Tag
daytime: der Tag
debt: die Schulden
decade: das Jahrzehnt
deceit: die Unehrlichkeit
decision: die Entscheidung
degree: der Grad
delay: die Verspätung
delivery: die Lieferung
demolition: der Abriss
dentist: der Zahnarzt
deposit: die Anzahlung
derision: der Spott
desert: die Wüste
design: das Design
desire: der Wunsch
desk: der Schreibtisch
dessert: das Dessert
diagram: das Diagramm
difference: der Unterschied
dinner: das Abendessen
diploma: das Diplom
director: der Direktor
discount: der Rabatt
discovery: die Entdeckung
dishes: das Geschirr
dismay: das Entsetzen
dispute: die Streitigkeit
doctor: der Arzt
document: das Dokument
dog: der Hund
doll: die Puppe
door: die Tür
doubt-noun: der Zweifel
draft: der Entwurf
drawback: der Nachteil
drawing: die Zeichnung
dress: das Kleid
driver: der Fahrer
drought: die Dürre
drudgery: die Plackerei
duty: die Pflicht
eagle: der Adler
ear: das Ohr
economy: die Wirtschaft
editor: der Lektor
egg: das Ei
electricity: der Strom
elephant: der Elefant
elevator: der Aufzug
embassy: die Botschaft
employee: der Mitarbeiter
employer: der Arbeitgeber
end: das Ende
ending: der Schluss
energy: die Energie
engine: der Motor
engineer: der Ingenieur
english: Englisch
entrance: der Eingang
envelope: der Umschlag
environment: die Umwelt
equipment: die Ausrüstung
evening: der Abend
evidence: die Beweise
exam: die Prüfung
exhibition: die Ausstellung
experience: die Erfahrung
experiment: das Experiment
expert: der Experte
explanation: die Erklärung
explosion: die Explosion
extent: das Ausmaß
extinction: das Aussterben
eye: das Auge
fabric: der Stoff
face: das Gesicht
fact: die Tatsache
factory: die Fabrik
fame: der Ruhm
family: die Familie
farm: der Bauernhof
father: der Vater
fatigue: die Müdigkeit
fear: die Angst
fence: der Zaun
ferry: die Fähre
festival: das Festival
fever: das Fieber
field: das Feld
figure-number: die Zahl
figure-person: die Gestalt
final-match: das Finale
finger: der Finger
fire-blaze: der Brand
firefighter: der Feuerwehrmann
fireplace: der Kamin
fish: der Fisch
flattery: die Schmeichelei
flavor: der Geschmack
flaw: der Makel
flight: der Flug
flood: das Hochwasser
flower: die Blume
flute: die Flöte
fog: der Nebel
food: das Essen
food-additive: der Zusatzstoff
foot: der Fuß
forecast: die Wettervorhersage
fossil: das Fossil
fountain: der Brunnen
friday: der Freitag
fridge: der Kühlschrank
friend: der Freund
friendship: die Freundschaft
fruit: das Obst
frustration: der Frust
frying-pan: die Bratpfanne
furniture: die Möbel
future: die Zukunft
gale: der Sturm
gallery: die Galerie
garage: die Garage
garden: der Garten
gardener: der Gärtner
garlic: der Knoblauch
gate: das Tor
gem: der Edelstein
genius: das Genie
gift: das Geschenk
glasses: die Brille
glove: der Handschuh
goalkeeper: der Torhüter
goods: die Ware
goose: die Gans
gourmet: der Feinschmecker
graduation: der Abschluss
grass: das Gras
grievance: der Unmut
guest: der Gast
guidebook: der Reiseführer
guitar: die Gitarre
gym: das Fitnessstudio
habit: die Gewohnheit
hand: die Hand
happiness: das Glück
harbor: der Hafen
hat: die Mütze
head: der Kopf
headline: die Schlagzeile
heart: das Herz
heating: die Heizung
hedge: die Hecke
helicopter: der Hubschrauber
helmet: der Helm
help-noun: die Hilfe
hero: der Held
hero-brave: der Held
heroine: die Heldin
highway: die Autobahn
hill: der Hügel
holiday: der Feiertag
home: das Zuhause
honey: der Honig
hospital: das Krankenhaus
hostel: das Hostel
hotel: das Hotel
hour: die Stunde
house: das Haus
hunger: der Hunger
husband: der Ehemann
hypothesis: die Hypothese
ice: das Eis
ice-cream: das Eis
idea: die Idee
idiosyncrasy: die Eigenheit
illness: die Krankheit
income: das Einkommen
infection: die Infektion
ingredient: die Zutat
inheritance: das Erbe
injustice: die Ungerechtigkeit
insect: das Insekt
inside: das Innere
inspection: die Überprüfung
instrument: das Instrument
insurance: die Versicherung
intention: die Absicht
interest-money: die Zinsen
intermediary: der Vermittler
intuition: die Intuition
investigation: die Ermittlung
investor: der Investor
invoice: die Rechnung
iron: das Eisen
island: die Insel
itinerary: die Reiseroute
jacket: die Jacke
jam: die Marmelade
jargon: der Jargon
jazz: der Jazz
job: der Job
job-interview: das Vorstellungsgespräch
journalism: der Journalismus
journalist: der Journalist
journey: die Reise
joy: die Freude
judge-contest: der Preisrichter
judgment: das Urteilsvermögen
juice: der Saft
key: der Schlüssel
kind: die Art
kitchen: die Küche
kitten: das Kätzchen
knack: das Geschick
knife: das Messer
laboratory: das Labor
lack-noun: der Mangel
ladder: die Leiter
lake: der See
landlady: die Vermieterin
landlord: der Vermieter
language: die Sprache
lap: der Schoß
laptop: der Laptop
lawyer: der Anwalt
leak-noun: das Leck
lease: der Mietvertrag
lecture: der Vortrag
lesson: der Unterricht
letter: der Brief
lettuce: der Kopfsalat
library: die Bibliothek
life: das Leben
light: das Licht
light-lamp: das Licht
lighting: die Beleuchtung
likelihood: die Wahrscheinlichkeit
list: die Liste
loan: der Kredit
logo: das Logo
loss: der Verlust
luck: das Glück
luggage: das Gepäck
malfunction: die Störung
malice: die Bosheit
man: der Mann
manager: der Geschäftsführer
manufacturer: der Hersteller
manuscript: das Manuskript
map: die Karte
marathon: der Marathon
mark: der Abdruck
market: der Markt
marriage: die Ehe
masterpiece: das Meisterwerk
material: das Material
matter: die Sache
meadow: die Wiese
meal: die Mahlzeit
meaning: die Bedeutung
meat: das Fleisch
mechanic: der Mechaniker
mechanism: der Mechanismus
medal: die Medaille
medication: das Medikament
medicine: das Medikament
meeting: die Besprechung
melody: die Melodie
memory: das Gedächtnis
memory-recollection: die Erinnerung
menu: die Speisekarte
merger: die Fusion
merit: der Vorzug
message: die Nachricht
method: die Methode
methodology: die Methodik
microscope: das Mikroskop
middle: die Mitte
midnight: die Mitternacht
milk: die Milch
mill: die Mühle
millionaire: der Millionär
mind: der Verstand
minute: die Minute
mirror: der Spiegel
mistake: der Fehler
misunderstanding: das Missverständnis
mixture: die Mischung
model-original: das Vorbild
moment: der Moment
monday: der Montag
money: das Geld
month: der Monat
moonlight: das Mondlicht
morning: der Morgen
mother: die Mutter
motorcycle: das Motorrad
mountain: der Berg
mountaineer: der Bergsteiger
mouse: die Maus
mouth: der Mund
movie: der Film
museum: das Museum
mushroom: der Pilz
music: die Musik
musical-instrument: das Musikinstrument
mystery: das Rätsel
name: der Name
nap: das Nickerchen
necessity: die Notwendigkeit
necklace: die Halskette
neighbor: der Nachbar
neighborhood: das Viertel
news: die Nachricht
newspaper: die Zeitung
night: die Nacht
noise: das Geräusch
noon: der Mittag
north: der Norden
nose: die Nase
nostalgia: die Sehnsucht
note: der Zettel
novel: der Roman
number: die Nummer
nurse: die Krankenschwester
object: der Gegenstand
obligation: die Verpflichtung
ocean: der Ozean
offer-noun: das Angebot
office: das Büro
old-age: das Alter
older-brother: der ältere Bruder
olive: die Olive
onion: die Zwiebel
opinion: die Meinung
optimist: der Optimist
option: die Option
orchard: der Obstgarten
orchestra: das Orchester
origin: die Herkunft
outcome: das Ergebnis
outset: der Beginn
outside: das Äußere
owl: die Eule
package: das Paket
page: die Seite
pain: der Schmerz
painting: das Gemälde
pan: die Pfanne
pancake: der Pfannkuchen
panorama: das Panorama
parasite: der Parasit
parent: die Eltern
park: der Park
parrot: der Papagei
part: der Teil
participant: der Teilnehmer
party: die Party
party-contract: die Partei
passenger: der Passagier
passport: der Pass
past-noun: die Vergangenheit
pasta: die Nudeln
path: der Weg
patience: die Geduld
patient: der Patient
payment: die Zahlung
peach: der Pfirsich
peanut: die Erdnuss
pear: die Birne
peasant: der Bauer
pedestrian: der Fußgänger
pencil: der Bleistift
peninsula: die Halbinsel
pension: die Rente
people: die Leute
person: der Mensch
pessimist: der Pessimist
pharmacy: die Apotheke
philanthropist: der Wohltäter
phone: das Telefon
photo: das Foto
piano: das Klavier
picnic: das Picknick
pie: der Kuchen
piece: das Stück
pigeon: die Taube
pill: die Tablette
pine-tree: die Kiefer
pineapple: die Ananas
pizza: die Pizza
place: der Ort
plan: der Plan
plane: das Flugzeug
planet: der Planet
plant: die Pflanze
plastic: das Plastik
plate: der Teller
platform: der Bahnsteig
plumber: der Klempner
plumbing: die Wasserleitungen
population: die Bevölkerung
porch: die Veranda
portrait: das Porträt
possibility: die Möglichkeit
postcard: die Postkarte
posterity: die Nachwelt
pot: der Topf
potato: die Kartoffel
precision: die Präzision
preconception: das Vorurteil
predecessor: der Vorgänger
presentation: die Präsentation
price: der Preis
printer: der Drucker
prize: der Preis
problem: das Problem
procedure: das Verfahren
profession: der Beruf
professional-noun: der Profi
professor: der Professor
profit: der Gewinn
profitability: die Rentabilität
progress: der Fortschritt
project: das Projekt
proof: der Beweis
proposal: der Vorschlag
proposition: das Angebot
publisher: der Verlag
pumpkin: der Kürbis
puppy: der Welpe
purpose: der Zweck
qualm: die Bedenken
queen: die Königin
question: die Frage
radiator: der Heizkörper
rain: der Regen
rainbow: der Regenbogen
raincoat: der Regenmantel
reader: der Leser
reason: der Grund
reassurance: der Zuspruch
receipt: die Quittung
recipe: das Rezept
recluse: der Einsiedler
reconciliation: die Versöhnung
refrigerator: der Kühlschrank
refund: die Rückerstattung
region: die Region
remark: die Bemerkung
remorse: die Reue
removal: die Beseitigung
rent-noun: die Miete
repair-noun: die Reparatur
report: der Bericht
reproach: der Vorwurf
requirement: die Anforderung
research: die Forschung
researcher: der Forscher
resemblance: die Ähnlichkeit
reservation: die Reservierung
resident: der Einwohner
resilience: die Widerstandskraft
resource: die Ressource
restaurant: das Restaurant
restoration: die Restaurierung
restroom: die Toilette
result: das Ergebnis
rice: der Reis
rift: das Zerwürfnis
right-entitlement: das Recht
ring: der Ring
risk: das Risiko
river: der Fluss
road: die Straße
rock: der Stein
room: das Zimmer
roommate: der Mitbewohner
route: die Strecke
routine: die Routine
rug: der Teppich
rule: die Regel
rumor: das Gerücht
runner: der Läufer
sacrifice: das Opfer
safety: die Sicherheit
sailor: der Seemann
salad: der Salat
salary: das Gehalt
sale: der Verkauf
salt: das Salz
sample: das Muster
sandal: die Sandale
sandwich: das Sandwich
sarcasm: der Sarkasmus
saturday: der Samstag
sauce: die Soße
savings: die Ersparnisse
scarf: der Schal
schedule: der Terminplan
scholarship: das Stipendium
school: die Schule
science: die Wissenschaft
scientist: der Wissenschaftler
scooter: der Motorroller
screenplay: das Drehbuch
seat: der Platz
second-time: die Sekunde
seed: der Samen
seedling: der Setzling
seller: der Verkäufer
seminar: das Seminar
sequel: die Fortsetzung
service-transport: die Verbindung
setback: der Rückschlag
shame: die Scham
share-stock: die Aktie
shelf: das Regal
shift: die Schicht
ship: das Schiff
shirt: das Hemd
shoe: der Schuh
shoelace: der Schnürsenkel
shower: die Dusche
side: die Seite
side-effect: die Nebenwirkung
silence: die Stille
silhouette: die Silhouette
simplicity: die Schlichtheit
situation: die Situation
sketch: die Skizze
sketchbook: das Skizzenbuch
sleep-noun: der Schlaf
slice: die Scheibe
smell-noun: der Geruch
smile-noun: das Lächeln
snail: die Schnecke
snowstorm: der Schneesturm
soap: die Seife
soccer: der Fußball
sofa: das Sofa
soil: der Boden
solitude: die Einsamkeit
solution: die Lösung
son: der Sohn
song: das Lied
sorrow: der Kummer
soul: die Seele
soup: die Suppe
south: der Süden
souvenir: das Souvenir
species: die Art
specimen: die Probe
speech: die Rede
spelling: die Rechtschreibung
spice: das Gewürz
spider: die Spinne
spontaneity: die Spontaneität
spoon: der Löffel
spoonful: der Löffel
spring: der Frühling
stain: der Fleck
staircase: die Treppe
stairs: die Treppe
stamina: die Ausdauer
star: der Stern
state: der Zustand
station: der Bahnhof
steel: der Stahl
stew: der Eintopf
stomachache: die Bauchschmerzen
store: das Geschäft
storm: der Sturm
story: die Geschichte
stove: der Herd
stranger: der Fremde
street: die Straße
strength: die Kraft
stress: der Stress
strong-point: die Stärke
student: der Student
studio: das Atelier
study-noun: die Studie
subordinate: der Untergebene
subsidy: der Zuschuss
subtitle: der Untertitel
suburb: der Vorort
success: der Erfolg
sugar: der Zucker
suit: der Anzug
suitcase: der Koffer
summer: der Sommer
summit: der Gipfel
sunday: der Sonntag
sunrise: der Sonnenaufgang
sunset: der Sonnenuntergang
supplier: der Lieferant
suspension: die Unterbrechung
sweater: der Pullover
synopsis: die Inhaltsangabe
table: der Tisch
tactic: die Taktik
talent: das Talent
task: die Aufgabe
taxi: das Taxi
tea: der Tee
teacher: der Lehrer
tear: die Träne
technical-drawing: die Bauzeichnung
telescope: das Teleskop
temptation: die Versuchung
tenacity: die Beharrlichkeit
tenant: der Mieter
tennis: das Tennis
terms: die Bedingungen
terrace: die Terrasse
terrain: das Gelände
theater: das Theater
theory: die Theorie
thermometer: das Thermometer
thesis: die Abschlussarbeit
thief: der Dieb
thing: das Ding
thirst: der Durst
ticket: das Ticket
tide: die Flut
time: die Zeit
time-occasion: das Mal
times-period: die Zeiten
timidity: die Schüchternheit
tomato: die Tomate
tone: der Ton
top: der Gipfel
tourist: der Tourist
towel: das Handtuch
town: die Stadt
traffic: der Verkehr
traffic-light: die Ampel
train: der Zug
tram: die Straßenbahn
traveler: der Reisende
tree: der Baum
trifle: die Kleinigkeit
trip: die Reise
truck: der Lastwagen
trust-noun: das Vertrauen
truth: die Wahrheit
tuesday: der Dienstag
tulip: die Tulpe
tunnel: der Tunnel
umbrella: der Regenschirm
university: die Universität
use-benefit: der Nutzen
vaccine: der Impfstoff
valley: das Tal
value: der Wert
van: der Lieferwagen
vase: die Vase
vegetable: das Gemüse
vegetation: die Vegetation
ventilation: die Belüftung
verge: der Rand
vicinity: die Umgebung
village: das Dorf
villager: der Dorfbewohner
vinegar: der Essig
violet: das Veilchen
violin: die Geige
virtuoso: der Virtuose
visa: das Visum
visit-noun: der Besuch
visitor: der Besucher
voice: die Stimme
volcano: der Vulkan
volunteer: der Freiwillige
wage: der Lohn
wait-noun: das Warten
waiter: der Kellner
walk-noun: der Spaziergang
wallet: der Geldbeutel
warning: die Warnung
washing-machine: die Waschmaschine
watch-noun: die Armbanduhr
water: das Wasser
waterfall: der Wasserfall
waterfront: das Ufer
wave: die Welle
way: die Weise
way-route: der Weg
website: die Website
wedding: die Hochzeit
wedding-dress: das Brautkleid
weed: das Unkraut
week: die Woche
whale: der Wal
wheat: der Weizen
wife: die Ehefrau
wildflower: die Wildblume
wind: der Wind
window: das Fenster
winner: der Gewinner
winter: der Winter
woman: die Frau
wood: das Holz
word: das Wort
work-noun: die Arbeit
worker: der Arbeiter
workshop: die Werkstatt
world: die Welt
wound: die Wunde
wrist: das Handgelenk
writer: der Schriftsteller
yacht: die Jacht
year: das Jahr
yoga: das Yoga
younger-sister: die jüngere Schwester
youth: die Jugend
zoology: die Zoologie
able: in der Lage
absurd: absurd
accustomed: gewöhnt
additional: zusätzlich
affordable: bezahlbar
afraid: ängstlich
aghast: entsetzt
allergic: allergisch
alone: allein
ancient: uralt
annual: jährlich
antique: antik
apprehensive: bang
arduous: beschwerlich
asleep: schlafend
astonished: verblüfft
austere: schmucklos
averse: abgeneigt
bad: schlecht
beautiful: schön
big: groß
black: schwarz
blue: blau
brave: mutig
bright: hell
brown: braun
bureaucratic: bürokratisch
busy: beschäftigt
callous: herzlos
candid: ehrlich
certain: sicher
cheap: billig
chilly: kühl
clean: sauber
clear: klar
close-adj: eng
closed: geschlossen
coastal: an der Küste
cognitive: kognitiv
cold: kalt
comfortable: bequem
conciliatory: versöhnlich
conscientious: gewissenhaft
contemporary: zeitgenössisch
contractual: vertraglich
convenient: günstig
convinced: überzeugt
correct: richtig
counterproductive: kontraproduktiv
cozy: gemütlich
credible: glaubwürdig
crowded: überfüllt
curious: neugierig
cynical: zynisch
daily: täglich
dangerous: gefährlich
daunting: entmutigend
dear: lieb
delicious: lecker
delighted: begeistert
demanding: anspruchsvoll
dense: dicht
derelict: baufällig
detailed: ausführlich
detrimental: schädlich
different: verschieden
difficult: schwierig
disparaging: abfällig
distant: fern
dry: trocken
durable: haltbar
easy: leicht
eccentric: exzentrisch
elaborate: aufwendig
elated: überglücklich
elderly: betagt
elegant: elegant
embarrassed: verlegen
eminent: namhaft
empty: leer
energetic: lebhaft
enormous: riesig
entitled: berechtigt
ephemeral: flüchtig
ethical: ethisch
exhausted: erschöpft
exhausting: anstrengend
expensive: teuer
experienced: erfahren
extra: zusätzlich
fake: unecht
familiar: vertraut
famous: berühmt
fascinating: faszinierend
faulty: defekt
favorite: liebste
ferocious: rabiat
financial: finanziell
fine-acceptable: in Ordnung
first: erste
fixed: fest
flexible: flexibel
forgetful: vergesslich
forlorn: verloren
formal: förmlich
former-first: Ersteres
formidable: stattlich
free-of-charge: kostenlos
fresh: frisch
fried: gebraten
full: voll
furious: wütend
future-adj: künftig
generous: großzügig
gentle: sanft
genuine: echt
glad: froh
gloomy: bedrückt
good: gut
great-degree: groß
green: grün
haphazard: planlos
happy: glücklich
harmless: harmlos
haughty: hochmütig
heavy: schwer
heavy-intense: stark
helpful: hilfreich
heroic: heldenhaft
high: hoch
horrible: schrecklich
hostile: feindselig
hot: heiß
huge: riesig
human: menschlich
hungry: hungrig
icy: eisig
immense: unendlich
impeccable: makellos
imperceptible: unmerklich
impossible: unmöglich
independent: unabhängig
indignant: empört
inexcusable: unverzeihlich
infallible: unfehlbar
ingenious: raffiniert
inscrutable: unergründlich
insensitive: taktlos
insightful: aufschlussreich
ironic: ironisch
isolated: abgeschnitten
knowledgeable: sachkundig
large: groß
last: letzte
last-previous: letzte
lasting: beständig
late: zu spät
latter: Letzteres
lazy: faul
likely: wahrscheinlich
limitless: unbegrenzt
local: örtlich
lonely: einsam
long: lang
lost: verirrt
loud: laut
low: niedrig
ludicrous: lächerlich
lyrical: poetisch
magnanimous: großmütig
magnificent: großartig
main: hauptsächlich
married: verheiratet
meager: dürftig
medieval: mittelalterlich
melancholy: schwermütig
meteorological: meteorologisch
methodical: systematisch
meticulous: akribisch
mild: leicht
mistaken: im Irrtum
modern: modern
modest-small: bescheiden
monotonous: eintönig
monthly: monatlich
naive: naiv
narrow: schmal
near-adj: nah
necessary: nötig
negligible: unerheblich
new: neu
next: nächste
nice: schön
noisy: laut
numb: taub
obliged: verpflichtet
offended: beleidigt
old: alt
only-adj: einzig
optimistic: optimistisch
opulent: üppig
orange-color: orange
ornate: verschnörkelt
outmoded: veraltet
painstaking: mühevoll
paramount: entscheidend
perceptive: scharfsinnig
perfect: perfekt
phenomenal: phänomenal
plain: schlicht
plausible: plausibel
pleasant: angenehm
poisonous: giftig
popular: beliebt
possible: möglich
precious: kostbar
prestigious: renommiert
profound: tiefgründig
prohibitive: unerschwinglich
prone: anfällig
proud: stolz
public: öffentlich
punctual: pünktlich
quiet: ruhig
rare: selten
raw: roh
ready: bereit
realistic: realistisch
reasonable: angemessen
red: rot
refreshing: erfrischend
regular: regelmäßig
reliable: zuverlässig
relieved: erleichtert
remarkable: bemerkenswert
resounding: tosend
retired: pensioniert
rickety: wackelig
right-person: im Recht
rural: ländlich
safe: sicher
salty: salzig
same: gleich
sarcastic: sarkastisch
satisfied: zufrieden
scared: verängstigt
second: zweite
sedentary: sitzend
sensible: vernünftig
sentimental: sentimental
serious: ernst
sharp: scharf
short: kurz
sick: krank
small: klein
smooth: glatt
soft: weich
solar: solar
sole: einzig
solitary: einsam
spacious: geräumig
spare: in Reserve
special: besondere
spicy: scharf
spontaneous: spontan
steep: steil
still-motionless: still
strange: seltsam
stray: streunend
stressful: stressig
strict: streng
stringent: strikt
structural: baulich
stuffy: stickig
suburban: am Stadtrand
superficial: oberflächlich
superfluous: überflüssig
surprised: überrascht
tacit: stillschweigend
tactful: taktvoll
talented: begabt
tall: groß
technical: technisch
tedious: ermüdend
third: dritte
thoughtful: rücksichtsvoll
timid: schüchtern
tiny: winzig
tired: müde
touched: gerührt
tranquil: ruhig
treacherous: tückisch
true: wahr
unable: außerstande
unaware: ahnungslos
uncanny: unheimlich
unemployed: arbeitslos
unequivocal: eindeutig
unexpected: unerwartet
unlikely: unwahrscheinlich
unnerving: beunruhigend
unusual: ungewöhnlich
upset: verärgert
urban: städtisch
urgent: dringend
useful: nützlich
useless: unbrauchbar
warm: warm
wary: misstrauisch
wealthy: wohlhabend
well-paid: gut bezahlt
white: weiß
whole: ganz
wild: wild
wise: weise
wooden: aus Holz
worth: wert
young: jung
abroad: im Ausland
admittedly: zugegeben
again: wieder
ahead: voraus
all-the-more: umso mehr
almost: fast
already: schon
always: immer
anyway: sowieso
at-first: anfangs
at-least: mindestens
at-that-time: damals
away: weg
back: zurück
barely: kaum
beforehand: vorher
bravely: tapfer
by-mistake: aus Versehen
calmly: gelassen
carefully: vorsichtig
clearly: deutlich
completely: völlig
confidently: selbstbewusst
constantly: ständig
correctly: richtig
desperately: unbedingt
differently: anders
diligently: gewissenhaft
earlier: früher
early: früh
easily: leicht
enormously: enorm
entirely: ganz
eventually: schließlich
ever: jemals
everywhere: überall
exactly: genau
far: weit
fiercely: verbissen
finally: endlich
first-adv: zuerst
first-time: zum ersten Mal
fluently: fließend
for-free: kostenlos
formerly: früher
frankly: ehrlich gesagt
generally: in der Regel
generously: großzügig
gently: behutsam
gladly: gern
happily: zufrieden
hard-adv: fleißig
hardly: kaum
hardly-ironic: wohl kaum
heavily: stark
here: hier
high-adv: hoch
hysterically: wie verrückt
immediately: sofort
in-detail: ausführlich
in-person: persönlich
incidentally: übrigens
indefinitely: auf unbestimmte Zeit
inside-adv: drinnen
instinctively: instinktiv
irrevocably: unwiderruflich
just: gerade
last-night: gestern Abend
late-adv: spät
later: später
legally: legal
long-ago: längst
long-time: lange
loudly: laut
necessarily: unbedingt
nervously: nervös
never: nie
nevertheless: trotzdem
normally: normalerweise
notoriously: bekanntermaßen
now: jetzt
of-course: natürlich
often: oft
on-reflection: bei näherer Betrachtung
on-time: pünktlich
once: einmal
once-formerly: einst
one-day: eines Tages
online: online
outdoors: im Freien
outside-adv: draußen
overnight: über Nacht
patiently: geduldig
perhaps: vielleicht
precisely: genau
probably: wahrscheinlich
proudly: stolz
quickly: schnell
quietly: leise
quite-possibly: durchaus
rarely: selten
rather: ziemlich
really: wirklich
reluctantly: widerwillig
respectively: beziehungsweise
right-direction: rechts
secretly: heimlich
seldom: selten
significantly: deutlich
silently: wortlos
simply: einfach
slightly: ein wenig
slowly: langsam
smugly: selbstgefällig
sometimes: manchmal
somewhat: etwas
soon: bald
still: noch
substantially: erheblich
suddenly: plötzlich
sufficiently: ausreichend
surreptitiously: klammheimlich
terribly: furchtbar
there: dort
today: heute
together: zusammen
tomorrow: morgen
tonight: heute Abend
twice: zweimal
unfortunately: leider
unusually: ungewöhnlich
upstairs: oben
usually: meistens
warmly: herzlich
well: gut
wholly: gänzlich
wistfully: sehnsüchtig
yesterday: gestern
yet: noch
