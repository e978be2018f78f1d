mia: Mia
ms-novak: la signora Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: il signor Silva
omar: Omar
tom: Tom
cairo: Il Cairo
canada: il Canada
india: l'India
paris: Parigi
tokyo: Tokyo
a-few: alcuni
a-little: un po'
about: su
about-to: stare per
across: attraverso
after: dopo
against: contro
ago: fa
all: tutto
along: lungo
also: anche
although: sebbene
among: tra
and: e
any: qualsiasi
anyone: qualcuno
anything: qualsiasi cosa
anything-but: tutt'altro che
around: intorno
as: come
as-if: come se
as-long-as: purché
as-soon-as: appena
at: a
because: perché
because-of: a causa di
before: prima
behind: dietro
between: tra
both: entrambi
but: ma
but-rather: bensì
by: da
congratulations: complimenti
despite: nonostante
down: giù
during: durante
each-other: a vicenda
eight: otto
either: o
enough: abbastanza
even: perfino
even-if: anche se
every: ogni
everyone: tutti
everything: tutto
excuse-me: scusi
far-from: lungi da
few: pochi
five: cinque
for: per
for-duration: per
forty: quaranta
four: quattro
from: da
he: lui
her: suo
his: suo
how: come
how-long: quanto tempo
how-many: quanti
how-much: quanto
however: tuttavia
i: io
if: se
in: in
in-accordance-with: in conformità a
in-case: nel caso
in-front: davanti
in-terms-of: in termini di
in-view-of: in considerazione di
instead-of: invece di
into: in
it: esso
its: suo
judging-by: a giudicare da
just-as: proprio come
least: il meno
less: meno
let-alone: figuriamoci
like-similar: come
little-amount: poco
many: molti
million: milione
more: più
most: il più
much: molto
my: mio
near: vicino
neither: né
next-to: accanto
nine: nove
no: no
no-matter: non importa
no-sooner: non appena
nobody: nessuno
none: nessun
nor: né
not: non
nothing: niente
oclock: ore
of: di
on: su
on-condition-that: a condizione che
one: uno
one-general: si
only: solo
or: o
other: altro
otherwise: altrimenti
our: nostro
out: fuori
outside-of: fuori da
over: sopra
owing-to: a causa di
own: proprio
please: per favore
plenty: parecchio
provided-that: a patto che
self: sé stesso
several: diversi
she: lei
since: da
six: sei
so: quindi
so-degree: così
so-that: affinché
some: qualche
someone: qualcuno
something: qualcosa
sorry: scusa
such: tale
ten: dieci
than: rispetto a
thank-you: grazie
that: quello
that-clause: che
their: loro
then: poi
they: loro
thirty: trenta
this: questo
three: tre
through: attraverso
throughout: per tutto
thus: così
to: a
too: troppo
toward: verso
twelve: dodici
twenty: venti
two: due
under: sotto
unless: a meno che
until: finché
up: su
very: molto
we: noi
what: che cosa
whatever: qualunque cosa
when: quando
when-link: quando
where: dove
where-from: da dove
where-link: dove
where-to: verso dove
whereas: mentre
wherever: ovunque
whether: se
which: quale
whichever: qualunque
while: mentre
who: chi
whoever: chiunque
whose: di chi
whose-link: il cui
why: perché
with: con
with-all-due-respect: con tutto il rispetto
with-regard-to: in merito a
within: entro
without: senza
yes: sì
you: tu
you-plural: voi
your: tuo
abhor: detestare
accept: accettare
accrue: maturare
act: agire
add: aggiungere
adhere: attenersi
admire: ammirare
admit: ammettere
adore: adorare
affect: incidere
afford: permettersi
agree-consent: acconsentire
alleviate: alleviare
allot: destinare
analyze: analizzare
announce: annunciare
answer: rispondere
apologize: scusarsi
appear: apparire
appreciate: apprezzare
argue: litigare
arise: sorgere
arrest: arrestare
arrive: arrivare
ask: chiedere
ask-for: chiedere
ask-request: chiedere
attack: attaccare
attend: partecipare
attract: attirare
automate: automatizzare
avoid: evitare
babysit: fare da babysitter
bake: cuocere al forno
bark: abbaiare
be: essere
become: diventare
beg: supplicare
begin: cominciare
believe: credere
belong: appartenere
bequeath: lasciare in eredità
blame: incolpare
blow: soffiare
boil: bollire
book-verb: prenotare
borrow: prendere in prestito
break-down: guastarsi
break-intransitive: rompersi
bring: portare
brood: rimuginare
build: costruire
burn: bruciare
burn-intransitive: bruciarsi
buy: comprare
call: chiamare
call-name: definire
calm-verb: calmare
can: potere
cancel: annullare
carry: portare
catch: acchiappare
catch-fire: prendere fuoco
catch-transport: prendere
cause: causare
celebrate: festeggiare
change: cambiare
change-intransitive: cambiare
change-mind: cambiare idea
charge-battery: caricare
cheat-swindle: truffare
check: controllare
chew: masticare
choose: scegliere
chop: tritare
clap: applaudire
clean-verb: pulire
clear-disperse: diradarsi
climb: salire
close: chiudere
clutch: stringere
collaborate: collaborare
collect: collezionare
collide: scontrarsi
come: venire
commute: fare il pendolare
compare: confrontare
complain: lamentarsi
complicate: complicare
comply: rispettare
concede: riconoscere
concentrate: concentrarsi
conclude: concludere
condone: tollerare
confess: confessare
confide: confidarsi
confirm: confermare
confuse-mix-up: confondere
consider: considerare
consider-regard: ritenere
consult: consultare
contain: contenere
continue: continuare
cook: cucinare
cooperate: collaborare
cost: costare
cough: tossire
crawl: strisciare
create: creare
creep: avanzare furtivo
criticize: criticare
cross: attraversare
cry: piangere
cut: tagliare
damage-verb: danneggiare
dance: ballare
daydream: fantasticare
deceive: ingannare
decide: decidere
decline: declinare
decorate: decorare
deliver: consegnare
demand: pretendere
demolish: demolire
depend: dipendere
deprive: privare
descend: scendere
describe: descrivere
design-verb: progettare
destroy: distruggere
die: morire
diminish: diminuire
dine: cenare
disappear: scomparire
discover: scoprire
discuss: discutere
disperse: disperdersi
do: fare
donate: donare
draw: disegnare
drink: bere
drive: guidare
drown: annegare
dye: tingere
eat: mangiare
ebb: calare
echo-verb: riecheggiare
edit: curare
emulate: emulare
end-verb: finire
enter: entrare
estimate: stimare
evoke: evocare
exaggerate: esagerare
examine: esaminare
excuse-verb: giustificare
exist: esserci
exit: uscire
expect: aspettarsi
expire: scadere
explain: spiegare
express: esprimere
fabricate: inventare
fail: fallire
fail-to: mancare di
fall: cadere
fall-asleep: addormentarsi
fear-verb: temere
feed: dare da mangiare
feel: sentirsi
feign: fingere
fight: lottare
finance-verb: finanziare
find: trovare
finish: finire
finish-rank: classificarsi
fish-verb: pescare
fit: andare bene
fix: aggiustare
flatter: adulare
flicker: tremolare
flourish: prosperare
fluctuate: oscillare
fly: volare
follow: seguire
follow-advice: seguire
follow-logically: conseguire
forfeit: perdere
forget: dimenticare
forgive: perdonare
formulate: formulare
frown: aggrottare la fronte
fry: friggere
fulfill: adempiere
gasp: restare senza fiato
gather: radunarsi
gaze: contemplare
get: ottenere
giggle: ridacchiare
give: dare
gnaw: rosicchiare
go: andare
go-out: uscire
go-shopping: andare per negozi
grab: afferrare
grow: crescere
grow-up: crescere
grumble: brontolare
haggle: contrattare
hand-out: distribuire
hand-verb: consegnare
hang: pendere
happen: succedere
harm-verb: danneggiare
hate: odiare
have: avere
hear: sentire
help: aiutare
herald: preannunciare
hesitate: esitare
hinder: ostacolare
hire: assumere
hit: colpire
hold: tenere
hold-event: tenere
honk: suonare il clacson
huddle: stringersi
hug: abbracciare
hunt: cacciare
hurt-injure: farsi male
identify: individuare
ignore: ignorare
include: comprendere
influence-verb: influenzare
inherit: ereditare
insist: insistere
inspire: ispirare
interrupt: interrompere
interview-verb: intervistare
invite: invitare
iron-verb: stirare
itch: prudere
keep: conservare
keep-store: tenere
kiss: baciare
knit: fare a maglia
know: sapere
know-person: conoscere
lack: mancare
lament: rimpiangere
land-verb: atterrare
last-verb: durare
laugh: ridere
lead-to: portare a
learn: imparare
leave: partire
leave-behind: lasciare
leave-in-state: lasciare
lend: prestare
let: lasciare
lie: giacere
like: piacere
listen: ascoltare
live: vivere
lock: chiudere a chiave
look: guardare
look-for: cercare
look-seem: sembrare
lose: perdere
lose-game: perdere
love: amare
maintain: mantenere
make: fare
manage: riuscire
march-verb: marciare
may: potere
may-allowed: potere
mean: significare
measure: misurare
mediate: mediare
meet: incontrare
meet-satisfy: soddisfare
melt: sciogliersi
mention: accennare
misplace: smarrire
miss: perdere
miss-event: perdersi
misunderstand: fraintendere
move: muoversi
multiply: moltiplicarsi
must: dovere
must-deduction: dovere
need: avere bisogno
neglect: trascurare
nod: annuire
notice: notare
obey: obbedire
offend: offendere
offer: offrire
open: aprire
order: ordinare
outweigh: superare
overestimate: sopravvalutare
oversee: supervisionare
own-verb: possedere
pack: fare i bagagli
paint: dipingere
pass: passare
pass-exam: superare
pay: pagare
peel: sbucciare
perch: appollaiarsi
pin-verb: appuntare
plan-verb: avere intenzione
play: giocare
play-music: suonare
plummet: crollare
plunge: tuffarsi
portray: raffigurare
postpone: rimandare
pounce: avventarsi
pound-beat: martellare
practice-verb: esercitarsi
praise: lodare
prefer: preferire
prepare: preparare
press: premere
print: stampare
prolong: prorogare
promise: promettere
pronounce: pronunciare
protect: proteggere
prove: dimostrare
provoke: provocare
publish: pubblicare
pull: tirare
push: spingere
put: mettere
rain-verb: piovere
raise: alzare
raise-question: sollevare
reach: raggiungere
read: leggere
realize: rendersi conto
reassure: rassicurare
rebuild: ricostruire
rebuke: rimproverare
receive: ricevere
recognize: riconoscere
recommend: consigliare
reduce: ridurre
refund-verb: rimborsare
refuse: rifiutare
register: iscriversi
regret: rammaricarsi
reject: respingere
relax: rilassarsi
rely: affidarsi
remain: rimanere
remember: ricordare
reminisce: rievocare
remove: togliere
renew: rinnovare
renovate: ristrutturare
rent-verb: affittare
repair: riparare
repay: restituire
reply: rispondere
report-verb: riferire
require: richiedere
rescue: salvare
resent: risentirsi
resign: dimettersi
respect-verb: rispettare
respond: rispondere
return: tornare
revise: rivedere
ring-verb: suonare
rise: aumentare
rub: strofinare
ruin: rovinare
rumble: rimbombare
run: correre
run-away: scappare
rush-in: entrare di corsa
rustle: frusciare
sacrifice-verb: sacrificare
sail: navigare
save: salvare
save-economize: risparmiare
save-money: risparmiare
say: dire
scrutinize: vagliare
search: cercare
search-through: frugare
see: vedere
seem: sembrare
sell: vendere
send: mandare
serve: servire
set-clock: regolare
share: condividere
shave: radersi
shimmer: luccicare
should: dovrebbe
shout: gridare
show: mostrare
shrink: ridursi
sigh: sospirare
sign: firmare
sing: cantare
singe: bruciacchiare
sink-verb: affondare
sit: stare seduto
sit-down: sedersi
skew: falsare
sleep: dormire
smell: odorare
smile: sorridere
snore: russare
solve: risolvere
sound-verb: sembrare
speak: parlare
speculate: fare ipotesi
spend: spendere
spend-time: passare
sprout: germogliare
squander: sperperare
stand: stare in piedi
stand-up: alzarsi
stare: fissare
start: iniziare
stay: restare
steal: rubare
step-verb: pestare
stipulate: stabilire
stir: mescolare
stop: fermarsi
stop-doing: smettere
study: studiare
submit: presentare
subsidize: sovvenzionare
substantiate: avvalorare
succeed: riuscire
succumb: cedere
suffer: soffrire
suffice: bastare
suggest: suggerire
support: sostenere
survive: sopravvivere
suspect: sospettare
swap: scambiare
sweep: spazzare
swim: nuotare
take: prendere
take-medicine: prendere
take-out: tirare fuori
take-part: partecipare
take-somewhere: portare
take-time: richiedere
take-transport: prendere
talk: parlare
taste-verb: assaggiare
teach: insegnare
teem: pullulare
tell: dire
tell-instruct: dire
tend: tendere
test-verb: verificare
thank: ringraziare
think: pensare
throw: lanciare
tidy-verb: riordinare
tie: allacciare
touch: toccare
translate: tradurre
travel: viaggiare
treat-medically: curare
trust: fidarsi
try: provare
try-on: provare
turn: girare
turn-back: tornare indietro
turn-off: spegnere
turn-out: risultare
underestimate: sottovalutare
understand: capire
unpack: disfare
unplug: scollegare
unravel: svelare
update: aggiornare
use: usare
value-verb: apprezzare
vanish: sparire
vindicate: dare ragione
visit: visitare
wait: aspettare
wake-up: svegliarsi
walk: camminare
want: volere
warn: avvertire
wash: lavare
waste: sprecare
watch: guardare
weaken: indebolire
wear: indossare
whisper: sussurrare
win: vincere
wish: desiderare
withdraw: ritirarsi
wonder: chiedersi
work: lavorare
work-function: funzionare
worry: preoccuparsi
worry-someone: preoccupare
write: scrivere
yawn: sbadigliare
ability: la capacità
accident: l'incidente
accountant: il contabile
accuracy: l'accuratezza
address: l'indirizzo
admirer: l'ammiratore
advantage: il vantaggio
advertising: la pubblicità
advice: il consiglio
afternoon: il pomeriggio
agility: l'agilità
agreement: l'accordo
airline: la compagnia aerea
airport: l'aeroporto
alarm-clock: la sveglia
amateur: il dilettante
amazement: lo stupore
amount: la quantità
animal: l'animale
ankle: la caviglia
annex: la dépendance
anniversary: l'anniversario
anonymity: l'anonimato
answer-noun: la risposta
anthology: l'antologia
anthropology: l'antropologia
apartment: l'appartamento
apology: le scuse
applause: l'applauso
apple: la mela
appliance: l'elettrodomestico
applicant: il richiedente
application: la domanda
appointment: l'appuntamento
apprentice: l'apprendista
apprenticeship: l'apprendistato
april: aprile
aptitude: l'attitudine
architect: l'architetto
architecture: l'architettura
area: la zona
argument-quarrel: il litigio
armchair: la poltrona
army: l'esercito
article: l'articolo
artifact: il manufatto
artist: l'artista
assistant: l'assistente
attention: l'attenzione
audience: il pubblico
authenticity: l'autenticità
author: l'autore
back-body: la schiena
backpack: lo zaino
backup: il backup
bag: la borsa
baker: il fornaio
bakery: la panetteria
balcony: il balcone
bank: la banca
banker: il banchiere
basement: il seminterrato
basket: il cesto
bathroom: il bagno
beach: la spiaggia
beard: la barba
bed: il letto
bedroom: la camera da letto
bee: l'ape
beginner: il principiante
beginning: l'inizio
behavior: il comportamento
bell: la campana
belongings: gli effetti personali
bench: la panchina
beneficiary: il beneficiario
bestseller: il bestseller
bicycle: la bicicletta
bill: il conto
biodiversity: la biodiversità
biology: la biologia
birthday: il compleanno
blanket: la coperta
blister: la vescica
boat: la barca
body: il corpo
bone: l'osso
book: il libro
booking: la prenotazione
border: il confine
boss: il capo
bottle: la bottiglia
bottom: il fondo
bouquet: il mazzo
bowl: la scodella
box: la scatola
bracelet: il braccialetto
branch: il ramo
bread: il pane
breakfast: la colazione
brevity: la brevità
bribe: la tangente
bridge: il ponte
brochure: l'opuscolo
budget: il budget
building: l'edificio
burglar: il ladro
bus: l'autobus
butter: il burro
button: il pulsante
buyer: l'acquirente
cabbage: il cavolo
cable: il cavo
cafe: il bar
cake: la torta
calamity: la calamità
calculation: il calcolo
campaign: la campagna
candidate: il candidato
candle: la candela
canoe: la canoa
car: la macchina
carpenter: il falegname
carrot: la carota
case: il caso
castle: il castello
cat: il gatto
cave: la grotta
ceiling: il soffitto
celebrity: la celebrità
cellar: la cantina
cello: il violoncello
century: il secolo
chair: la sedia
change-noun: il cambiamento
chapter: il capitolo
character-story: il personaggio
cheese: il formaggio
cherry: la ciliegia
chess: gli scacchi
child: il bambino
chimney: il camino
chocolate: il cioccolato
circle: il cerchio
claim-noun: l'affermazione
classroom: l'aula
client: il cliente
climate: il clima
clinic: la clinica
clock: l'orologio
closet: l'armadio
closing-time: l'ora di chiusura
coal: il carbone
coast: la costa
coat: il cappotto
coffee: il caffè
cold-noun: il freddo
collaboration: la collaborazione
collapse-noun: il tracollo
colleague: il collega
collection: la collezione
color: il colore
commodity: la merce
communication: la comunicazione
community: la comunità
companionship: la compagnia
company: l'azienda
compensation: il risarcimento
competition: la gara
complaint: il reclamo
concern: la preoccupazione
concert: il concerto
conductor: il direttore d'orchestra
conference: il convegno
conference-room: la sala riunioni
confidence: la fiducia in sé
conjecture: la congettura
consternation: la costernazione
constraint: il vincolo
consultation: la consultazione
contest: il concorso
contract: il contratto
contractor: l'appaltatore
cook-noun: il cuoco
cookie: il biscotto
cooking: la cucina
copy: la copia
copy-imitation: la copia
corner: l'angolo
corporation: la società
correlation: la correlazione
cost-noun: il costo
cottage: la casetta
counsel: il consiglio
country: il paese
countryside: la campagna
course-direction: il corso
criterion: il criterio
critic: il critico
criticism: la critica
crowd: la folla
crumb: la briciola
cup: la tazza
curator: il curatore
current-water: la corrente
curtain: la tenda
customer: il cliente
cyclist: il ciclista
damage: il danno
data: i dati
date: la data
daughter: la figlia
dawn: l'alba
day: il giorno
daytime: il giorno
debt: il debito
decade: il decennio
deceit: l'inganno
decision: la decisione
degree: il grado
delay: il ritardo
delivery: la consegna
demolition: la demolizione
dentist: il dentista
deposit: la caparra
derision: la derisione
desert: il deserto
design: il design
desire: il desiderio
desk: la scrivania
dessert: il dolce
diagram: lo schema
difference: la differenza
dinner: la cena
diploma: il diploma
director: il direttore
discount: lo sconto
discovery: la scoperta
dishes: i piatti
dismay: lo sgomento
dispute: la controversia
doctor: il medico
document: il documento
dog: il cane
doll: la bambola
door: la porta
doubt-noun: il dubbio
draft: la bozza
drawback: lo svantaggio
drawing: il disegno
dress: il vestito
driver: l'autista
drought: la siccità
drudgery: la sfacchinata
duty: il dovere
eagle: l'aquila
ear: l'orecchio
economy: l'economia
editor: il redattore
egg: l'uovo
electricity: l'elettricità
elephant: l'elefante
elevator: l'ascensore
embassy: l'ambasciata
employee: il dipendente
employer: il datore di lavoro
end: la fine
ending: il finale
energy: l'energia
engine: il motore
engineer: l'ingegnere
english: l'inglese
entrance: l'ingresso
envelope: la busta
environment: l'ambiente
equipment: l'attrezzatura
evening: la sera
evidence: le prove
exam: l'esame
exhibition: la mostra
experience: l'esperienza
experiment: l'esperimento
expert: l'esperto
explanation: la spiegazione
explosion: l'esplosione
extent: la misura
extinction: l'estinzione
eye: l'occhio
fabric: il tessuto
face: la faccia
fact: il fatto
factory: la fabbrica
fame: la fama
family: la famiglia
farm: la fattoria
father: il padre
fatigue: la stanchezza
fear: la paura
fence: la staccionata
ferry: il traghetto
festival: il festival
fever: la febbre
field: il campo
figure-number: la cifra
figure-person: la figura
final-match: la finale
finger: il dito
fire-blaze: l'incendio
firefighter: il pompiere
fireplace: il caminetto
fish: il pesce
flattery: l'adulazione
flavor: il sapore
flaw: il difetto
flight: il volo
flood: l'alluvione
flower: il fiore
flute: il flauto
fog: la nebbia
food: il cibo
food-additive: l'additivo alimentare
foot: il piede
forecast: le previsioni
fossil: il fossile
fountain: la fontana
friday: il venerdì
fridge: il frigo
friend: l'amico
friendship: l'amicizia
fruit: la frutta
frustration: la frustrazione
frying-pan: la padella
furniture: i mobili
future: il futuro
gale: la burrasca
gallery: la galleria
garage: il garage
garden: il giardino
gardener: il giardiniere
garlic: l'aglio
gate: il cancello
gem: la gemma
genius: il genio
gift: il regalo
glasses: gli occhiali
glove: il guanto
goalkeeper: il portiere
goods: la merce
goose: l'oca
gourmet: il buongustaio
graduation: la laurea
grass: l'erba
grievance: la rimostranza
guest: l'ospite
guidebook: la guida
guitar: la chitarra
gym: la palestra
habit: l'abitudine
hand: la mano
happiness: la felicità
harbor: il porto
hat: il cappello
head: la testa
headline: il titolo
heart: il cuore
heating: il riscaldamento
hedge: la siepe
helicopter: l'elicottero
helmet: il casco
help-noun: l'aiuto
hero: il protagonista
hero-brave: l'eroe
heroine: la protagonista
highway: l'autostrada
hill: la collina
holiday: il giorno festivo
home: la casa
honey: il miele
hospital: l'ospedale
hostel: l'ostello
hotel: l'albergo
hour: l'ora
house: la casa
hunger: la fame
husband: il marito
hypothesis: l'ipotesi
ice: il ghiaccio
ice-cream: il gelato
idea: l'idea
idiosyncrasy: la stranezza
illness: la malattia
income: il reddito
infection: l'infezione
ingredient: l'ingrediente
inheritance: l'eredità
injustice: l'ingiustizia
insect: l'insetto
inside: l'interno
inspection: l'ispezione
instrument: lo strumento
insurance: l'assicurazione
intention: l'intenzione
interest-money: gli interessi
intermediary: l'intermediario
intuition: l'intuito
investigation: l'indagine
investor: l'investitore
invoice: la fattura
iron: il ferro
island: l'isola
itinerary: l'itinerario
jacket: la giacca
jam: la marmellata
jargon: il gergo
jazz: il jazz
job: il lavoro
job-interview: il colloquio
journalism: il giornalismo
journalist: il giornalista
journey: il viaggio
joy: la gioia
judge-contest: il giudice
judgment: il giudizio
juice: il succo
key: la chiave
kind: il tipo
kitchen: la cucina
kitten: il gattino
knack: il bernoccolo
knife: il coltello
laboratory: il laboratorio
lack-noun: la mancanza
ladder: la scala
lake: il lago
landlady: la padrona di casa
landlord: il padrone di casa
language: la lingua
lap: il grembo
laptop: il portatile
lawyer: l'avvocato
leak-noun: la perdita
lease: il contratto d'affitto
lecture: la conferenza
lesson: la lezione
letter: la lettera
lettuce: la lattuga
library: la biblioteca
life: la vita
light: la luce
light-lamp: la luce
lighting: l'illuminazione
likelihood: la probabilità
list: l'elenco
loan: il prestito
logo: il logo
loss: la perdita
luck: la fortuna
luggage: i bagagli
malfunction: il guasto
malice: la cattiveria
man: l'uomo
manager: il responsabile
manufacturer: il produttore
manuscript: il manoscritto
map: la cartina
marathon: la maratona
mark: il segno
market: il mercato
marriage: il matrimonio
masterpiece: il capolavoro
material: il materiale
matter: la questione
meadow: il prato
meal: il pasto
meaning: il significato
meat: la carne
mechanic: il meccanico
mechanism: il meccanismo
medal: la medaglia
medication: il farmaco
medicine: la medicina
meeting: la riunione
melody: la melodia
memory: la memoria
memory-recollection: il ricordo
menu: il menù
merger: la fusione
merit: il pregio
message: il messaggio
method: il metodo
methodology: la metodologia
microscope: il microscopio
middle: il centro
midnight: la mezzanotte
milk: il latte
mill: il mulino
millionaire: il milionario
mind: la mente
minute: il minuto
mirror: lo specchio
mistake: l'errore
misunderstanding: il malinteso
mixture: il composto
model-original: il modello
moment: il momento
monday: il lunedì
money: i soldi
month: il mese
moonlight: il chiaro di luna
morning: la mattina
mother: la madre
motorcycle: la moto
mountain: la montagna
mountaineer: l'alpinista
mouse: il topo
mouth: la bocca
movie: il film
museum: il museo
mushroom: il fungo
music: la musica
musical-instrument: lo strumento musicale
mystery: il mistero
name: il nome
nap: il pisolino
necessity: la necessità
necklace: la collana
neighbor: il vicino
neighborhood: il quartiere
news: la notizia
newspaper: il giornale
night: la notte
noise: il rumore
noon: il mezzogiorno
north: il nord
nose: il naso
nostalgia: la nostalgia
note: il biglietto
novel: il romanzo
number: il numero
nurse: l'infermiera
object: l'oggetto
obligation: l'obbligo
ocean: l'oceano
offer-noun: l'offerta
office: l'ufficio
old-age: la vecchiaia
older-brother: il fratello maggiore
olive: l'oliva
onion: la cipolla
opinion: il parere
optimist: l'ottimista
option: l'opzione
orchard: il frutteto
orchestra: l'orchestra
origin: l'origine
outcome: l'esito
outset: il principio
outside: l'esterno
owl: il gufo
package: il pacco
page: la pagina
pain: il dolore
painting: il quadro
pan: la padella
pancake: la frittella
panorama: il panorama
parasite: il parassita
parent: il genitore
park: il parco
parrot: il pappagallo
part: la parte
participant: il partecipante
party: la festa
party-contract: la parte
passenger: il passeggero
passport: il passaporto
past-noun: il passato
pasta: la pasta
path: il sentiero
patience: la pazienza
patient: il paziente
payment: il pagamento
peach: la pesca
peanut: l'arachide
pear: la pera
peasant: il contadino
pedestrian: il pedone
pencil: la matita
peninsula: la penisola
pension: la pensione
people: la gente
person: la persona
pessimist: il pessimista
pharmacy: la farmacia
philanthropist: il filantropo
phone: il telefono
photo: la foto
piano: il pianoforte
picnic: il picnic
pie: la crostata
piece: il pezzo
pigeon: il piccione
pill: la pillola
pine-tree: il pino
pineapple: l'ananas
pizza: la pizza
place: il posto
plan: il piano
plane: l'aereo
planet: il pianeta
plant: la pianta
plastic: la plastica
plate: il piatto
platform: la banchina
plumber: l'idraulico
plumbing: le tubature
population: la popolazione
porch: la veranda
portrait: il ritratto
possibility: la possibilità
postcard: la cartolina
posterity: i posteri
pot: la pentola
potato: la patata
precision: la precisione
preconception: il preconcetto
predecessor: il predecessore
presentation: la presentazione
price: il prezzo
printer: la stampante
prize: il premio
problem: il problema
procedure: la procedura
profession: la professione
professional-noun: il professionista
professor: il professore
profit: il profitto
profitability: la redditività
progress: il progresso
project: il progetto
proof: la prova
proposal: la proposta
proposition: la proposta
publisher: l'editore
pumpkin: la zucca
puppy: il cucciolo
purpose: lo scopo
qualm: la remora
queen: la regina
question: la domanda
radiator: il termosifone
rain: la pioggia
rainbow: l'arcobaleno
raincoat: l'impermeabile
reader: il lettore
reason: il motivo
reassurance: il conforto
receipt: la ricevuta
recipe: la ricetta
recluse: l'eremita
reconciliation: la riconciliazione
refrigerator: il frigorifero
refund: il rimborso
region: la regione
remark: il commento
remorse: il rimorso
removal: la rimozione
rent-noun: l'affitto
repair-noun: la riparazione
report: la relazione
reproach: il rimprovero
requirement: l'esigenza
research: la ricerca
researcher: il ricercatore
resemblance: la somiglianza
reservation: la prenotazione
resident: il residente
resilience: la resilienza
resource: la risorsa
restaurant: il ristorante
restoration: il restauro
restroom: il bagno
result: il risultato
rice: il riso
rift: la rottura
right-entitlement: il diritto
ring: l'anello
risk: il rischio
river: il fiume
road: la strada
rock: la pietra
room: la stanza
roommate: il coinquilino
route: il percorso
routine: la routine
rug: il tappeto
rule: la regola
rumor: la diceria
runner: il corridore
sacrifice: il sacrificio
safety: la sicurezza
sailor: il marinaio
salad: l'insalata
salary: lo stipendio
sale: la vendita
salt: il sale
sample: il campione
sandal: il sandalo
sandwich: il panino
sarcasm: il sarcasmo
saturday: il sabato
sauce: la salsa
savings: i risparmi
scarf: la sciarpa
schedule: l'orario
scholarship: la borsa di studio
school: la scuola
science: la scienza
scientist: lo scienziato
scooter: il motorino
screenplay: la sceneggiatura
seat: il posto
second-time: il secondo
seed: il seme
seedling: la piantina
seller: il venditore
seminar: il seminario
sequel: il seguito
service-transport: il servizio
setback: il contrattempo
shame: la vergogna
share-stock: l'azione
shelf: la mensola
shift: il turno
ship: la nave
shirt: la camicia
shoe: la scarpa
shoelace: il laccio
shower: la doccia
side: il lato
side-effect: l'effetto collaterale
silence: il silenzio
silhouette: la sagoma
simplicity: la semplicità
situation: la situazione
sketch: lo schizzo
sketchbook: l'album da disegno
sleep-noun: il sonno
slice: la fetta
smell-noun: l'odore
smile-noun: il sorriso
snail: la lumaca
snowstorm: la bufera di neve
soap: il sapone
soccer: il calcio
sofa: il divano
soil: il terreno
solitude: la solitudine
solution: la soluzione
son: il figlio
song: la canzone
sorrow: il dispiacere
soul: l'anima
soup: la zuppa
south: il sud
souvenir: il souvenir
species: la specie
specimen: l'esemplare
speech: il discorso
spelling: l'ortografia
spice: la spezia
spider: il ragno
spontaneity: la spontaneità
spoon: il cucchiaio
spoonful: la cucchiaiata
spring: la primavera
stain: la macchia
staircase: la scala
stairs: le scale
stamina: la resistenza
star: la stella
state: lo stato
station: la stazione
steel: l'acciaio
stew: lo stufato
stomachache: il mal di stomaco
store: il negozio
storm: il temporale
story: la storia
stove: il fornello
stranger: l'estraneo
street: la strada
strength: la forza
stress: lo stress
strong-point: il punto di forza
student: lo studente
studio: lo studio
study-noun: lo studio
subordinate: il subalterno
subsidy: la sovvenzione
subtitle: il sottotitolo
suburb: il sobborgo
success: il successo
sugar: lo zucchero
suit: il completo
suitcase: la valigia
summer: l'estate
summit: la vetta
sunday: la domenica
sunrise: l'alba
sunset: il tramonto
supplier: il fornitore
suspension: la sospensione
sweater: il maglione
synopsis: la sinossi
table: il tavolo
tactic: la tattica
talent: il talento
task: il compito
taxi: il taxi
tea: il tè
teacher: l'insegnante
tear: la lacrima
technical-drawing: il disegno tecnico
telescope: il telescopio
temptation: la tentazione
tenacity: la tenacia
tenant: l'inquilino
tennis: il tennis
terms: le condizioni
terrace: la terrazza
terrain: il terreno
theater: il teatro
theory: la teoria
thermometer: il termometro
thesis: la tesi
thief: il ladro
thing: la cosa
thirst: la sete
ticket: il biglietto
tide: la marea
time: il tempo
time-occasion: la volta
times-period: i tempi
timidity: la timidezza
tomato: il pomodoro
tone: il tono
top: la cima
tourist: il turista
towel: l'asciugamano
town: la città
traffic: il traffico
traffic-light: il semaforo
train: il treno
tram: il tram
traveler: il viaggiatore
tree: l'albero
trifle: l'inezia
trip: il viaggio
truck: il camion
trust-noun: la fiducia
truth: la verità
tuesday: il martedì
tulip: il tulipano
tunnel: il tunnel
umbrella: l'ombrello
university: l'università
use-benefit: l'utilità
vaccine: il vaccino
valley: la valle
value: il valore
van: il furgone
vase: il vaso
vegetable: la verdura
vegetation: la vegetazione
ventilation: la ventilazione
verge: l'orlo
vicinity: le vicinanze
village: il villaggio
villager: il paesano
vinegar: l'aceto
violet: la violetta
violin: il violino
virtuoso: il virtuoso
visa: il visto
visit-noun: la visita
visitor: il visitatore
voice: la voce
volcano: il vulcano
volunteer: il volontario
wage: il salario
wait-noun: l'attesa
waiter: il cameriere
walk-noun: la passeggiata
wallet: il portafoglio
warning: l'avvertimento
washing-machine: la lavatrice
watch-noun: l'orologio
water: l'acqua
waterfall: la cascata
waterfront: il lungomare
wave: l'onda
way: il modo
way-route: la strada
website: il sito
wedding: il matrimonio
wedding-dress: l'abito da sposa
weed: l'erbaccia
week: la settimana
whale: la balena
wheat: il grano
wife: la moglie
wildflower: il fiore di campo
wind: il vento
window: la finestra
winner: il vincitore
winter: l'inverno
woman: la donna
wood: il legno
word: la parola
work-noun: il lavoro
worker: l'operaio
workshop: il laboratorio
world: il mondo
wound: la ferita
wrist: il polso
writer: lo scrittore
yacht: lo yacht
year: l'anno
yoga: lo yoga
younger-sister: la sorella minore
youth: la giovinezza
zoology: la zoologia
able: in grado
absurd: assurdo
accustomed: abituato
additional: ulteriore
affordable: economico
afraid: impaurito
aghast: inorridito
allergic: allergico
alone: solo
ancient: antico
annual: annuale
antique: antico
apprehensive: in apprensione
arduous: arduo
asleep: addormentato
astonished: sbalordito
austere: austero
averse: contrario
bad: cattivo
beautiful: bello
big: grande
black: nero
blue: blu
brave: coraggioso
bright: luminoso
brown: marrone
bureaucratic: burocratico
busy: impegnato
callous: insensibile
candid: sincero
certain: sicuro
cheap: economico
chilly: freddo
clean: pulito
clear: chiaro
close-adj: intimo
closed: chiuso
coastal: costiero
cognitive: cognitivo
cold: freddo
comfortable: comodo
conciliatory: conciliante
conscientious: coscienzioso
contemporary: contemporaneo
contractual: contrattuale
convenient: comodo
convinced: convinto
correct: corretto
counterproductive: controproducente
cozy: accogliente
credible: credibile
crowded: affollato
curious: curioso
cynical: cinico
daily: quotidiano
dangerous: pericoloso
daunting: scoraggiante
dear: caro
delicious: squisito
delighted: entusiasta
demanding: esigente
dense: fitto
derelict: fatiscente
detailed: dettagliato
detrimental: dannoso
different: diverso
difficult: difficile
disparaging: sprezzante
distant: lontano
dry: secco
durable: resistente
easy: facile
eccentric: eccentrico
elaborate: elaborato
elated: euforico
elderly: anziano
elegant: elegante
embarrassed: imbarazzato
eminent: illustre
empty: vuoto
energetic: energico
enormous: enorme
entitled: avente diritto
ephemeral: effimero
ethical: etico
exhausted: esausto
exhausting: faticoso
expensive: costoso
experienced: esperto
extra: in più
fake: falso
familiar: familiare
famous: famoso
fascinating: affascinante
faulty: difettoso
favorite: preferito
ferocious: feroce
financial: finanziario
fine-acceptable: accettabile
first: primo
fixed: fisso
flexible: flessibile
forgetful: smemorato
forlorn: sconsolato
formal: formale
former-first: il primo
formidable: formidabile
free-of-charge: gratuito
fresh: fresco
fried: fritto
full: pieno
furious: furioso
future-adj: futuro
generous: generoso
gentle: lieve
genuine: autentico
glad: contento
gloomy: cupo
good: buono
great-degree: grande
green: verde
haphazard: approssimativo
happy: felice
harmless: innocuo
haughty: altezzoso
heavy: pesante
heavy-intense: forte
helpful: utile
heroic: eroico
high: alto
horrible: orribile
hostile: ostile
hot: caldo
huge: enorme
human: umano
hungry: affamato
icy: gelido
immense: immenso
impeccable: impeccabile
imperceptible: impercettibile
impossible: impossibile
independent: indipendente
indignant: indignato
inexcusable: imperdonabile
infallible: infallibile
ingenious: ingegnoso
inscrutable: imperscrutabile
insensitive: indelicato
insightful: illuminante
ironic: ironico
isolated: isolato
knowledgeable: competente
large: grande
last: ultimo
last-previous: scorso
lasting: duraturo
late: in ritardo
latter: il secondo
lazy: pigro
likely: probabile
limitless: illimitato
local: locale
lonely: solo
long: lungo
lost: perso
loud: forte
low: basso
ludicrous: ridicolo
lyrical: lirico
magnanimous: magnanimo
magnificent: magnifico
main: principale
married: sposato
meager: scarso
medieval: medievale
melancholy: malinconico
meteorological: meteorologico
methodical: metodico
meticulous: minuzioso
mild: lieve
mistaken: in errore
modern: moderno
modest-small: modesto
monotonous: monotono
monthly: mensile
naive: ingenuo
narrow: stretto
near-adj: vicino
necessary: necessario
negligible: trascurabile
new: nuovo
next: prossimo
nice: carino
noisy: rumoroso
numb: intorpidito
obliged: tenuto
offended: offeso
old: vecchio
only-adj: unico
optimistic: ottimista
opulent: sontuoso
orange-color: arancione
ornate: decorato
outmoded: antiquato
painstaking: certosino
paramount: fondamentale
perceptive: perspicace
perfect: perfetto
phenomenal: strepitoso
plain: semplice
plausible: plausibile
pleasant: piacevole
poisonous: velenoso
popular: popolare
possible: possibile
precious: prezioso
prestigious: prestigioso
profound: profondo
prohibitive: proibitivo
prone: soggetto
proud: orgoglioso
public: pubblico
punctual: puntuale
quiet: tranquillo
rare: raro
raw: crudo
ready: pronto
realistic: realistico
reasonable: ragionevole
red: rosso
refreshing: rigenerante
regular: regolare
reliable: affidabile
relieved: sollevato
remarkable: notevole
resounding: fragoroso
retired: in pensione
rickety: traballante
right-person: nel giusto
rural: rurale
safe: sicuro
salty: salato
same: stesso
sarcastic: sarcastico
satisfied: soddisfatto
scared: spaventato
second: secondo
sedentary: sedentario
sensible: sensato
sentimental: sentimentale
serious: serio
sharp: affilato
short: breve
sick: malato
small: piccolo
smooth: liscio
soft: morbido
solar: solare
sole: unico
solitary: solitario
spacious: spazioso
spare: di riserva
special: speciale
spicy: piccante
spontaneous: spontaneo
steep: ripido
still-motionless: fermo
strange: strano
stray: randagio
stressful: stressante
strict: severo
stringent: rigoroso
structural: strutturale
stuffy: soffocante
suburban: in periferia
superficial: superficiale
superfluous: superfluo
surprised: sorpreso
tacit: tacito
tactful: garbato
talented: talentuoso
tall: alto
technical: tecnico
tedious: noioso
third: terzo
thoughtful: premuroso
timid: timido
tiny: minuscolo
tired: stanco
touched: commosso
tranquil: tranquillo
treacherous: insidioso
true: vero
unable: incapace
unaware: ignaro
uncanny: impressionante
unemployed: disoccupato
unequivocal: inequivocabile
unexpected: inatteso
unlikely: improbabile
unnerving: inquietante
unusual: insolito
upset: dispiaciuto
urban: urbano
urgent: urgente
useful: utile
useless: inutile
warm: caldo
wary: diffidente
wealthy: ricco
well-paid: ben pagato
white: bianco
whole: intero
wild: selvatico
wise: saggio
wooden: di legno
worth: degno
young: giovane
abroad: all'estero
admittedly: certo
again: di nuovo
ahead: avanti
all-the-more: tanto più
almost: quasi
already: già
always: sempre
anyway: comunque
at-first: all'inizio
at-least: almeno
at-that-time: allora
away: via
back: indietro
barely: a malapena
beforehand: in anticipo
bravely: coraggiosamente
by-mistake: per sbaglio
calmly: con calma
carefully: attentamente
clearly: chiaramente
completely: completamente
confidently: con sicurezza
constantly: di continuo
correctly: correttamente
desperately: disperatamente
differently: diversamente
diligently: diligentemente
earlier: prima
early: presto
easily: facilmente
enormously: enormemente
entirely: del tutto
eventually: alla fine
ever: mai
everywhere: dappertutto
exactly: esattamente
far: lontano
fiercely: strenuamente
finally: finalmente
first-adv: per prima cosa
first-time: per la prima volta
fluently: correntemente
for-free: gratis
formerly: un tempo
frankly: francamente
generally: in genere
generously: generosamente
gently: delicatamente
gladly: volentieri
happily: beatamente
hard-adv: sodo
hardly: appena
hardly-ironic: non certo
heavily: forte
here: qui
high-adv: in alto
hysterically: istericamente
immediately: subito
in-detail: nei dettagli
in-person: di persona
incidentally: tra l'altro
indefinitely: a tempo indeterminato
inside-adv: dentro
instinctively: d'istinto
irrevocably: irrevocabilmente
just: appena
last-night: ieri sera
late-adv: tardi
later: dopo
legally: legalmente
long-ago: molto tempo fa
long-time: a lungo
loudly: forte
necessarily: necessariamente
nervously: nervosamente
never: mai
nevertheless: ciononostante
normally: normalmente
notoriously: notoriamente
now: adesso
of-course: naturalmente
often: spesso
on-reflection: a pensarci bene
on-time: in orario
once: una volta
once-formerly: un tempo
one-day: un giorno
online: online
outdoors: all'aperto
outside-adv: fuori
overnight: in una notte
patiently: pazientemente
perhaps: forse
precisely: precisamente
probably: probabilmente
proudly: con orgoglio
quickly: in fretta
quietly: piano
quite-possibly: può darsi
rarely: raramente
rather: piuttosto
really: davvero
reluctantly: controvoglia
respectively: rispettivamente
right-direction: a destra
secretly: in segreto
seldom: di rado
significantly: notevolmente
silently: in silenzio
simply: semplicemente
slightly: leggermente
slowly: lentamente
smugly: con aria compiaciuta
sometimes: a volte
somewhat: alquanto
soon: presto
still: ancora
substantially: sensibilmente
suddenly: all'improvviso
sufficiently: sufficientemente
surreptitiously: di nascosto
terribly: terribilmente
there: lì
today: oggi
together: insieme
tomorrow: domani
tonight: stasera
twice: due volte
unfortunately: purtroppo
unusually: insolitamente
upstairs: di sopra
usually: di solito
warmly: calorosamente
well: bene
wholly: del tutto
wistfully: con struggimento
yesterday: ieri
yet: ancora
