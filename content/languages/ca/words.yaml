mia: Mia
ms-novak: senyora Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: senyor Silva
omar: Omar
tom: Tom
cairo: el Caire
canada: el Canadà
india: l'Índia
paris: París
tokyo: Tòquio
a-few: uns quants
a-little: una mica
about: sobre
about-to: a punt de
across: de banda a banda
after: després de
against: contra
ago: fa
all: tot
along: al llarg de
also: també
although: tot i que
among: entre
and: i
any: qualsevol
anyone: algú
anything: qualsevol cosa
anything-but: de tot menys
around: al voltant de
as: com
as-if: com si
as-long-as: sempre que
as-soon-as: tan bon punt
at: a
because: perquè
because-of: a causa de
before: abans de
behind: darrere
between: entre
both: tots dos
but: però
but-rather: sinó
by: per
congratulations: felicitats
despite: malgrat
down: avall
during: durant
each-other: l'un a l'altre
eight: vuit
either: o bé
enough: prou
even: fins i tot
even-if: encara que
every: cada
everyone: tothom
everything: tot
excuse-me: disculpi
far-from: lluny de
few: pocs
five: cinc
for: per a
for-duration: durant
forty: quaranta
four: quatre
from: de
he: ell
her: el seu
his: el seu
how: com
how-long: quant de temps
how-many: quants
how-much: quant
however: tanmateix
i: jo
if: si
in: a, en
in-accordance-with: d'acord amb
in-case: per si
in-front: davant
in-terms-of: pel que fa a
in-view-of: en vista de
instead-of: en lloc de
into: dins de
it: ho
its: el seu
judging-by: a jutjar per
just-as: així com
least: el menys
less: menys
let-alone: encara menys
like-similar: com
little-amount: poc
many: molts
million: milió
more: més
most: el més
much: molt
my: el meu
near: a prop de
neither: ni
next-to: al costat de
nine: nou
no: no
no-matter: per més que
no-sooner: tot just
nobody: ningú
none: cap
nor: ni
not: no
nothing: res
oclock: en punt
of: de
on: sobre
on-condition-that: a condició que
one: un
one-general: hom
only: només
or: o
other: altre
otherwise: si no
our: el nostre
out: fora
outside-of: fora de
over: damunt de
owing-to: a causa de
own: propi
please: si us plau
plenty: de sobres
provided-that: sempre que
self: mateix
several: diversos
she: ella
since: des de
six: sis
so: per això
so-degree: tan
so-that: per tal que
some: algun
someone: algú
something: alguna cosa
sorry: perdó
such: tal
ten: deu
than: que
thank-you: gràcies
that: aquell
that-clause: que
their: el seu
then: llavors
they: ells
thirty: trenta
this: aquest
three: tres
through: a través de
throughout: durant tot
thus: així
to: a
too: massa
toward: cap a
twelve: dotze
twenty: vint
two: dos
under: sota
unless: tret que
until: fins a
up: amunt
very: molt
we: nosaltres
what: què
whatever: sigui el que sigui
when: quan
when-link: quan
where: on
where-from: d'on
where-link: on
where-to: cap a on
whereas: mentre que
wherever: sigui on sigui
whether: si
which: quin
whichever: sigui quin sigui
while: mentre
who: qui
whoever: sigui qui sigui
whose: de qui
whose-link: del qual
why: per què
with: amb
with-all-due-respect: amb tots els respectes
with-regard-to: en relació amb
within: en el termini de
without: sense
yes: sí
you: tu
you-plural: vosaltres
your: el teu
abhor: detestar
accept: acceptar
accrue: meritar-se
act: actuar
add: afegir
adhere: atenir-se
admire: admirar
admit: admetre
adore: adorar
affect: afectar
afford: permetre's
agree-consent: accedir
alleviate: alleujar
allot: destinar
analyze: analitzar
announce: anunciar
answer: contestar
apologize: disculpar-se
appear: aparèixer
appreciate: agrair
argue: discutir
arise: sorgir
arrest: detenir
arrive: arribar
ask: preguntar
ask-for: demanar
ask-request: demanar
attack: atacar
attend: assistir
attract: atreure
automate: automatitzar
avoid: evitar
babysit: fer de cangur
bake: fer al forn
bark: bordar
be: ser
become: tornar-se
beg: suplicar
begin: començar
believe: creure
belong: pertànyer
bequeath: llegar
blame: culpar
blow: bufar
boil: bullir
book-verb: reservar
borrow: manllevar
break-down: espatllar-se
break-intransitive: trencar-se
bring: portar
brood: capficar-se
build: construir
burn: cremar
burn-intransitive: cremar-se
buy: comprar
call: trucar
call-name: anomenar
calm-verb: calmar
can: poder
cancel: cancel·lar
carry: portar
catch: agafar
catch-fire: encendre's
catch-transport: agafar
cause: causar
celebrate: celebrar
change: canviar
change-intransitive: canviar
change-mind: canviar d'opinió
charge-battery: carregar
cheat-swindle: estafar
check: comprovar
chew: mastegar
choose: triar
chop: picar
clap: aplaudir
clean-verb: netejar
clear-disperse: escampar-se
climb: pujar
close: tancar
clutch: estrènyer
collaborate: col·laborar
collect: col·leccionar
collide: xocar
come: venir
commute: desplaçar-se a la feina
compare: comparar
complain: queixar-se
complicate: complicar
comply: complir
concede: reconèixer
concentrate: concentrar-se
conclude: concloure
condone: tolerar
confess: confessar
confide: confiar
confirm: confirmar
confuse-mix-up: confondre
consider: considerar
consider-regard: considerar
consult: consultar
contain: contenir
continue: continuar
cook: cuinar
cooperate: cooperar
cost: costar
cough: tossir
crawl: arrossegar-se
create: crear
creep: avançar de puntetes
criticize: criticar
cross: travessar
cry: plorar
cut: tallar
damage-verb: malmetre
dance: ballar
daydream: somiar despert
deceive: enganyar
decide: decidir
decline: declinar
decorate: decorar
deliver: lliurar
demand: exigir
demolish: enderrocar
depend: dependre
deprive: privar
descend: baixar
describe: descriure
design-verb: dissenyar
destroy: destrossar
die: morir
diminish: minvar
dine: sopar
disappear: desaparèixer
discover: descobrir
discuss: discutir
disperse: dispersar-se
do: fer
donate: donar
draw: dibuixar
drink: beure
drive: conduir
drown: ofegar-se
dye: tenyir
eat: menjar
ebb: baixar
echo-verb: ressonar
edit: editar
emulate: emular
end-verb: acabar-se
enter: entrar
estimate: calcular
evoke: evocar
exaggerate: exagerar
examine: examinar
excuse-verb: justificar
exist: haver-hi
exit: sortir
expect: esperar
expire: caducar
explain: explicar
express: expressar
fabricate: inventar-se
fail: fracassar
fail-to: deixar de
fall: caure
fall-asleep: adormir-se
fear-verb: témer
feed: donar menjar
feel: sentir-se
feign: fingir
fight: lluitar
finance-verb: finançar
find: trobar
finish: acabar
finish-rank: quedar
fish-verb: pescar
fit: anar bé
fix: arreglar
flatter: afalagar
flicker: parpellejar
flourish: prosperar
fluctuate: fluctuar
fly: volar
follow: seguir
follow-advice: seguir
follow-logically: desprendre's
forfeit: perdre
forget: oblidar
forgive: perdonar
formulate: formular
frown: arrufar les celles
fry: fregir
fulfill: complir
gasp: quedar-se sense alè
gather: aplegar-se
gaze: contemplar
get: aconseguir
giggle: fer una rialleta
give: donar
gnaw: rosegar
go: anar
go-out: sortir
go-shopping: anar a comprar
grab: agafar
grow: créixer
grow-up: créixer
grumble: rondinar
haggle: regatejar
hand-out: repartir
hand-verb: lliurar
hang: penjar
happen: passar
harm-verb: perjudicar
hate: odiar
have: tenir
hear: sentir
help: ajudar
herald: presagiar
hesitate: dubtar
hinder: dificultar
hire: contractar
hit: colpejar
hold: aguantar
hold-event: celebrar
honk: tocar el clàxon
huddle: arraulir-se
hug: abraçar
hunt: caçar
hurt-injure: fer-se mal
identify: identificar
ignore: ignorar
include: incloure
influence-verb: influir
inherit: heretar
insist: insistir
inspire: inspirar
interrupt: interrompre
interview-verb: entrevistar
invite: convidar
iron-verb: planxar
itch: picar
keep: conservar
keep-store: guardar
kiss: fer un petó
knit: teixir
know: saber
know-person: conèixer
lack: faltar
lament: lamentar
land-verb: aterrar
last-verb: durar
laugh: riure
lead-to: conduir
learn: aprendre
leave: sortir
leave-behind: deixar
leave-in-state: deixar
lend: deixar
let: deixar
lie: jeure
like: agradar
listen: escoltar
live: viure
lock: tancar amb clau
look: mirar
look-for: buscar
look-seem: semblar
lose: perdre
lose-game: perdre
love: estimar
maintain: mantenir
make: fer
manage: aconseguir
march-verb: desfilar
may: poder
may-allowed: poder
mean: voler dir
measure: mesurar
mediate: fer de mediador
meet: trobar-se
meet-satisfy: complir
melt: fondre's
mention: esmentar
misplace: extraviar
miss: perdre
miss-event: perdre's
misunderstand: entendre malament
move: moure's
multiply: multiplicar-se
must: haver de
must-deduction: deure
need: necessitar
neglect: descuidar
nod: assentir
notice: adonar-se
obey: obeir
offend: ofendre
offer: oferir
open: obrir
order: demanar
outweigh: superar
overestimate: sobrevalorar
oversee: supervisar
own-verb: posseir
pack: fer la maleta
paint: pintar
pass: passar
pass-exam: aprovar
pay: pagar
peel: pelar
perch: posar-se
pin-verb: subjectar amb una agulla
plan-verb: tenir previst
play: jugar
play-music: tocar
plummet: caure en picat
plunge: llançar-se
portray: representar
postpone: ajornar
pounce: abraonar-se
pound-beat: bategar
practice-verb: practicar
praise: elogiar
prefer: preferir
prepare: preparar
press: prémer
print: imprimir
prolong: prorrogar
promise: prometre
pronounce: pronunciar
protect: protegir
prove: demostrar
provoke: provocar
publish: publicar
pull: estirar
push: empènyer
put: posar
rain-verb: ploure
raise: aixecar
raise-question: plantejar
reach: arribar
read: llegir
realize: adonar-se
reassure: tranquil·litzar
rebuild: reconstruir
rebuke: renyar
receive: rebre
recognize: reconèixer
recommend: recomanar
reduce: reduir
refund-verb: reemborsar
refuse: negar-se
register: inscriure's
regret: lamentar
reject: rebutjar
relax: relaxar-se
rely: dependre
remain: quedar
remember: recordar
reminisce: rememorar
remove: treure
renew: renovar
renovate: reformar
rent-verb: llogar
repair: arreglar
repay: retornar
reply: respondre
report-verb: informar
require: exigir
rescue: rescatar
resent: prendre's malament
resign: dimitir
respect-verb: respectar
respond: respondre
return: tornar
revise: revisar
ring-verb: sonar
rise: augmentar
rub: fregar
ruin: fer malbé
rumble: retrunyir
run: córrer
run-away: fugir
rush-in: entrar corrents
rustle: fer fressa
sacrifice-verb: sacrificar-se
sail: navegar
save: salvar
save-economize: estalviar
save-money: estalviar
say: dir
scrutinize: examinar a fons
search: buscar
search-through: regirar
see: veure
seem: semblar
sell: vendre
send: enviar
serve: servir
set-clock: posar a l'hora
share: compartir
shave: afaitar-se
shimmer: espurnejar
should: hauria de
shout: cridar
show: ensenyar
shrink: disminuir
sigh: sospirar
sign: signar
sing: cantar
singe: socarrimar
sink-verb: enfonsar-se
sit: seure
sit-down: asseure's
skew: esbiaixar
sleep: dormir
smell: fer olor
smile: somriure
snore: roncar
solve: resoldre
sound-verb: sonar
speak: parlar
speculate: especular
spend: gastar
spend-time: passar
sprout: germinar
squander: malbaratar
stand: estar dret
stand-up: aixecar-se
stare: mirar fixament
start: començar
stay: quedar-se
steal: robar
step-verb: trepitjar
stipulate: estipular
stir: remenar
stop: parar
stop-doing: deixar de
study: estudiar
submit: presentar
subsidize: subvencionar
substantiate: corroborar
succeed: sortir bé
succumb: sucumbir
suffer: patir
suffice: bastar
suggest: suggerir
support: sostenir
survive: sobreviure
suspect: sospitar
swap: canviar
sweep: escombrar
swim: nedar
take: agafar
take-medicine: prendre
take-out: treure
take-part: participar
take-somewhere: portar
take-time: trigar
take-transport: agafar
talk: parlar
taste-verb: tastar
teach: ensenyar
teem: bullir
tell: dir
tell-instruct: dir
tend: tendir
test-verb: posar a prova
thank: donar les gràcies
think: pensar
throw: llançar
tidy-verb: endreçar
tie: lligar
touch: tocar
translate: traduir
travel: viatjar
treat-medically: tractar
trust: confiar
try: intentar
try-on: emprovar-se
turn: girar
turn-back: girar cua
turn-off: apagar
turn-out: resultar
underestimate: subestimar
understand: entendre
unpack: desfer
unplug: desendollar
unravel: desentrellar
update: actualitzar
use: fer servir
value-verb: valorar
vanish: desaparèixer
vindicate: donar la raó
visit: visitar
wait: esperar
wake-up: despertar-se
walk: caminar
want: voler
warn: advertir
wash: rentar
waste: malbaratar
watch: mirar
weaken: debilitar
wear: portar
whisper: xiuxiuejar
win: guanyar
wish: desitjar
withdraw: desistir
wonder: preguntar-se
work: treballar
work-function: funcionar
worry: preocupar-se
worry-someone: preocupar
write: escriure
yawn: badallar
ability: la capacitat
accident: un accident
accountant: el comptable
accuracy: la precisió
address: una adreça
admirer: un admirador
advantage: un avantatge
advertising: la publicitat
advice: el consell
afternoon: la tarda
agility: l'agilitat (f)
agreement: un acord
airline: la companyia aèria
airport: un aeroport
alarm-clock: el despertador
amateur: un aficionat
amazement: la sorpresa
amount: la quantitat
animal: un animal
ankle: el turmell
annex: un annex
anniversary: un aniversari
anonymity: l'anonimat (m)
answer-noun: la resposta
anthology: una antologia
anthropology: l'antropologia (f)
apartment: el pis
apology: la disculpa
applause: un aplaudiment
apple: la poma
appliance: un electrodomèstic
applicant: el sol·licitant
application: la sol·licitud
appointment: la cita
apprentice: un aprenent
apprenticeship: un aprenentatge
april: l'abril (m)
aptitude: una aptitud
architect: un arquitecte
architecture: l'arquitectura (f)
area: la zona
argument-quarrel: la discussió
armchair: la butaca
army: un exèrcit
article: un article
artifact: un objecte arqueològic
artist: un artista
assistant: un ajudant
attention: l'atenció (f)
audience: el públic
authenticity: l'autenticitat (f)
author: un autor
back-body: una esquena
backpack: la motxilla
backup: la còpia de seguretat
bag: la bossa
baker: el forner
bakery: el forn de pa
balcony: el balcó
bank: el banc
banker: el banquer
basement: el soterrani
basket: el cistell
bathroom: el bany
beach: la platja
beard: la barba
bed: el llit
bedroom: el dormitori
bee: una abella
beginner: el principiant
beginning: el principi
behavior: el comportament
bell: la campana
belongings: les pertinences (f)
bench: el banc
beneficiary: el beneficiari
bestseller: un èxit de vendes
bicycle: la bicicleta
bill: el compte
biodiversity: la biodiversitat
biology: la biologia
birthday: un aniversari
blanket: la manta
blister: la butllofa
boat: la barca
body: el cos
bone: un os
book: el llibre
booking: la reserva
border: la frontera
boss: el cap
bottle: una ampolla
bottom: el fons
bouquet: el ram
bowl: el bol
box: la caixa
bracelet: la polsera
branch: la branca
bread: el pa
breakfast: un esmorzar
brevity: la brevetat
bribe: el suborn
bridge: el pont
brochure: el fullet
budget: el pressupost
building: un edifici
burglar: el lladre
bus: un autobús
butter: la mantega
button: el botó
buyer: el comprador
cabbage: la col
cable: el cable
cafe: la cafeteria
cake: el pastís
calamity: la calamitat
calculation: el càlcul
campaign: la campanya
candidate: el candidat
candle: una espelma
canoe: la canoa
car: el cotxe
carpenter: el fuster
carrot: la pastanaga
case: el cas
castle: el castell
cat: el gat
cave: la cova
ceiling: el sostre
celebrity: la celebritat
cellar: el soterrani
cello: el violoncel
century: el segle
chair: la cadira
change-noun: el canvi
chapter: el capítol
character-story: el personatge
cheese: el formatge
cherry: la cirera
chess: els escacs
child: el nen
chimney: la xemeneia
chocolate: la xocolata
circle: el cercle
claim-noun: una afirmació
classroom: una aula
client: el client
climate: el clima
clinic: la clínica
clock: el rellotge
closet: un armari
closing-time: l'hora de tancar (f)
coal: el carbó
coast: la costa
coat: un abric
coffee: el cafè
cold-noun: el fred
collaboration: la col·laboració
collapse-noun: la fallida
colleague: el company
collection: la col·lecció
color: el color
commodity: la mercaderia
communication: la comunicació
community: la comunitat
companionship: la companyia
company: una empresa
compensation: la indemnització
competition: el concurs
complaint: la queixa
concern: la preocupació
concert: el concert
conductor: el director d'orquestra
conference: el congrés
conference-room: la sala de reunions
confidence: la confiança
conjecture: la conjectura
consternation: la consternació
constraint: la limitació
consultation: la consulta
contest: el concurs
contract: el contracte
contractor: el contractista
cook-noun: el cuiner
cookie: la galeta
cooking: la cuina
copy: la còpia
copy-imitation: la còpia
corner: la cantonada
corporation: la corporació
correlation: la correlació
cost-noun: el cost
cottage: la caseta
counsel: el consell
country: el país
countryside: el camp
course-direction: el curs
criterion: el criteri
critic: el crític
criticism: la crítica
crowd: la gentada
crumb: una engruna
cup: la tassa
curator: el conservador
current-water: el corrent
curtain: la cortina
customer: el client
cyclist: el ciclista
damage: el dany
data: les dades (f)
date: la data
daughter: la filla
dawn: l'alba (f)
day: el dia
daytime: el dia
debt: el deute
decade: la dècada
deceit: un engany
decision: la decisió
degree: el grau
delay: el retard
delivery: el lliurament
demolition: un enderrocament
dentist: el dentista
deposit: la paga i senyal
derision: la burla
desert: el desert
design: el disseny
desire: el desig
desk: un escriptori
dessert: les postres (f)
diagram: un esquema
difference: la diferència
dinner: el sopar
diploma: el diploma
director: el director
discount: el descompte
discovery: el descobriment
dishes: els plats
dismay: la consternació
dispute: el litigi
doctor: el metge
document: el document
dog: el gos
doll: la nina
door: la porta
doubt-noun: el dubte
draft: un esborrany
drawback: un inconvenient
drawing: el dibuix
dress: el vestit
driver: el conductor
drought: la sequera
drudgery: la feinada
duty: el deure
eagle: una àguila
ear: una orella
economy: una economia
editor: un editor
egg: un ou
electricity: l'electricitat (f)
elephant: un elefant
elevator: un ascensor
embassy: una ambaixada
employee: un empleat
employer: un empresari
end: el final
ending: el final
energy: l'energia (f)
engine: el motor
engineer: un enginyer
english: l'anglès (m)
entrance: una entrada
envelope: el sobre
environment: el medi ambient
equipment: un equipament
evening: el vespre
evidence: les proves (f)
exam: un examen
exhibition: una exposició
experience: una experiència
experiment: un experiment
expert: un expert
explanation: una explicació
explosion: una explosió
extent: la mesura
extinction: l'extinció (f)
eye: un ull
fabric: la tela
face: la cara
fact: el fet
factory: la fàbrica
fame: la fama
family: la família
farm: la granja
father: el pare
fatigue: la fatiga
fear: la por
fence: la tanca
ferry: el ferri
festival: el festival
fever: la febre
field: el camp
figure-number: la xifra
figure-person: la figura
final-match: la final
finger: el dit
fire-blaze: un incendi
firefighter: el bomber
fireplace: la llar de foc
fish: el peix
flattery: l'adulació (f)
flavor: el gust
flaw: el defecte
flight: el vol
flood: la inundació
flower: la flor
flute: la flauta
fog: la boira
food: el menjar
food-additive: un additiu alimentari
foot: el peu
forecast: la previsió
fossil: el fòssil
fountain: la font
friday: el divendres
fridge: la nevera
friend: un amic
friendship: una amistat
fruit: la fruita
frustration: la frustració
frying-pan: la paella
furniture: els mobles
future: el futur
gale: el vendaval
gallery: la galeria
garage: el garatge
garden: el jardí
gardener: el jardiner
garlic: l'all (m)
gate: la reixa
gem: la gemma
genius: el geni
gift: el regal
glasses: les ulleres (f)
glove: el guant
goalkeeper: el porter
goods: la mercaderia
goose: una oca
gourmet: el gurmet
graduation: la graduació
grass: l'herba (f)
grievance: la queixa
guest: el convidat
guidebook: la guia
guitar: la guitarra
gym: el gimnàs
habit: el costum
hand: la mà
happiness: la felicitat
harbor: el port
hat: el barret
head: el cap
headline: el titular
heart: el cor
heating: la calefacció
hedge: la bardissa
helicopter: un helicòpter
helmet: el casc
help-noun: una ajuda
hero: el protagonista
hero-brave: un heroi
heroine: la protagonista
highway: una autopista
hill: el turó
holiday: el dia de festa
home: la casa
honey: la mel
hospital: un hospital
hostel: un alberg
hotel: un hotel
hour: una hora
house: la casa
hunger: la gana
husband: el marit
hypothesis: la hipòtesi
ice: el gel
ice-cream: el gelat
idea: la idea
idiosyncrasy: la mania
illness: la malaltia
income: els ingressos
infection: la infecció
ingredient: un ingredient
inheritance: una herència
injustice: la injustícia
insect: un insecte
inside: l'interior (m)
inspection: la inspecció
instrument: un instrument
insurance: una assegurança
intention: la intenció
interest-money: els interessos
intermediary: un intermediari
intuition: la intuïció
investigation: la investigació
investor: un inversor
invoice: la factura
iron: el ferro
island: una illa
itinerary: un itinerari
jacket: la jaqueta
jam: la melmelada
jargon: un argot
jazz: el jazz
job: la feina
job-interview: una entrevista de feina
journalism: el periodisme
journalist: el periodista
journey: el viatge
joy: una alegria
judge-contest: el jutge
judgment: el criteri
juice: el suc
key: la clau
kind: la mena
kitchen: la cuina
kitten: el gatet
knack: la traça
knife: el ganivet
laboratory: el laboratori
lack-noun: la falta
ladder: una escala de mà
lake: el llac
landlady: la propietària
landlord: el propietari
language: la llengua
lap: la falda
laptop: el portàtil
lawyer: un advocat
leak-noun: la fuita
lease: el contracte de lloguer
lecture: la conferència
lesson: la classe
letter: la carta
lettuce: un enciam
library: la biblioteca
life: la vida
light: la llum
light-lamp: el llum
lighting: la il·luminació
likelihood: la probabilitat
list: la llista
loan: el préstec
logo: el logotip
loss: la pèrdua
luck: la sort
luggage: un equipatge
malfunction: una avaria
malice: la malícia
man: un home
manager: un encarregat
manufacturer: el fabricant
manuscript: el manuscrit
map: el mapa
marathon: la marató
mark: la marca
market: el mercat
marriage: el matrimoni
masterpiece: una obra mestra
material: el material
matter: la qüestió
meadow: el prat
meal: un àpat
meaning: el significat
meat: la carn
mechanic: el mecànic
mechanism: el mecanisme
medal: la medalla
medication: el medicament
medicine: el medicament
meeting: la reunió
melody: la melodia
memory: la memòria
memory-recollection: el record
menu: la carta
merger: la fusió
merit: el mèrit
message: el missatge
method: el mètode
methodology: la metodologia
microscope: el microscopi
middle: el mig
midnight: la mitjanit
milk: la llet
mill: el molí
millionaire: el milionari
mind: la ment
minute: el minut
mirror: el mirall
mistake: un error
misunderstanding: el malentès
mixture: la barreja
model-original: el model
moment: el moment
monday: el dilluns
money: els diners
month: el mes
moonlight: el clar de lluna
morning: el matí
mother: la mare
motorcycle: la moto
mountain: la muntanya
mountaineer: un alpinista
mouse: el ratolí
mouth: la boca
movie: la pel·lícula
museum: el museu
mushroom: el bolet
music: la música
musical-instrument: un instrument musical
mystery: el misteri
name: el nom
nap: la becaina
necessity: la necessitat
necklace: el collaret
neighbor: el veí
neighborhood: el barri
news: la notícia
newspaper: el diari
night: la nit
noise: el soroll
noon: el migdia
north: el nord
nose: el nas
nostalgia: la nostàlgia
note: la nota
novel: la novel·la
number: el número
nurse: una infermera
object: un objecte
obligation: una obligació
ocean: un oceà
offer-noun: una oferta
office: una oficina
old-age: la vellesa
older-brother: el germà gran
olive: una oliva
onion: la ceba
opinion: una opinió
optimist: un optimista
option: una opció
orchard: un hort de fruiters
orchestra: una orquestra
origin: un origen
outcome: el resultat
outset: el començament
outside: l'exterior (m)
owl: el mussol
package: el paquet
page: la pàgina
pain: el dolor
painting: el quadre
pan: la paella
pancake: la crep
panorama: el panorama
parasite: el paràsit
parent: els pares
park: el parc
parrot: el lloro
part: la part
participant: el participant
party: la festa
party-contract: la part
passenger: el passatger
passport: el passaport
past-noun: el passat
pasta: la pasta
path: el camí
patience: la paciència
patient: el pacient
payment: el pagament
peach: el préssec
peanut: el cacauet
pear: la pera
peasant: el pagès
pedestrian: el vianant
pencil: el llapis
peninsula: la península
pension: la pensió
people: la gent
person: la persona
pessimist: el pessimista
pharmacy: la farmàcia
philanthropist: el filantrop
phone: el telèfon
photo: la foto
piano: el piano
picnic: el pícnic
pie: el pastís
piece: el tros
pigeon: el colom
pill: la pastilla
pine-tree: el pi
pineapple: la pinya
pizza: la pizza
place: el lloc
plan: el pla
plane: un avió
planet: el planeta
plant: la planta
plastic: el plàstic
plate: el plat
platform: una andana
plumber: el lampista
plumbing: les canonades (f)
population: la població
porch: el porxo
portrait: el retrat
possibility: la possibilitat
postcard: la postal
posterity: la posteritat
pot: una olla
potato: la patata
precision: la precisió
preconception: el prejudici
predecessor: el predecessor
presentation: la presentació
price: el preu
printer: la impressora
prize: el premi
problem: el problema
procedure: el tràmit
profession: la professió
professional-noun: el professional
professor: el professor
profit: el benefici
profitability: la rendibilitat
progress: el progrés
project: el projecte
proof: la prova
proposal: la proposta
proposition: la proposta
publisher: una editorial
pumpkin: la carbassa
puppy: el cadell
purpose: el propòsit
qualm: el dubte
queen: la reina
question: la pregunta
radiator: el radiador
rain: la pluja
rainbow: un arc de Sant Martí
raincoat: un impermeable
reader: el lector
reason: la raó
reassurance: la tranquil·litat
receipt: el rebut
recipe: la recepta
recluse: un ermità
reconciliation: la reconciliació
refrigerator: la nevera
refund: el reemborsament
region: la regió
remark: el comentari
remorse: el remordiment
removal: una eliminació
rent-noun: el lloguer
repair-noun: la reparació
report: un informe
reproach: el retret
requirement: el requisit
research: la recerca
researcher: un investigador
resemblance: la semblança
reservation: la reserva
resident: el resident
resilience: la resiliència
resource: el recurs
restaurant: el restaurant
restoration: la restauració
restroom: el lavabo
result: el resultat
rice: l'arròs (m)
rift: la ruptura
right-entitlement: el dret
ring: un anell
risk: el risc
river: el riu
road: la carretera
rock: la roca
room: una habitació
roommate: el company d'habitació
route: la ruta
routine: la rutina
rug: la catifa
rule: la norma
rumor: el rumor
runner: el corredor
sacrifice: el sacrifici
safety: la seguretat
sailor: el mariner
salad: una amanida
salary: el sou
sale: la venda
salt: la sal
sample: la mostra
sandal: la sandàlia
sandwich: un entrepà
sarcasm: el sarcasme
saturday: el dissabte
sauce: la salsa
savings: els estalvis
scarf: la bufanda
schedule: un horari
scholarship: la beca
school: una escola
science: la ciència
scientist: el científic
scooter: un escúter
screenplay: el guió
seat: el seient
second-time: el segon
seed: la llavor
seedling: el plançó
seller: el venedor
seminar: el seminari
sequel: la continuació
service-transport: el servei
setback: el contratemps
shame: la vergonya
share-stock: una acció
shelf: el prestatge
shift: el torn
ship: el vaixell
shirt: la camisa
shoe: la sabata
shoelace: el cordó
shower: la dutxa
side: el costat
side-effect: un efecte secundari
silence: el silenci
silhouette: la silueta
simplicity: la senzillesa
situation: la situació
sketch: un esbós
sketchbook: el quadern de dibuix
sleep-noun: el son
slice: el tall
smell-noun: una olor
smile-noun: el somriure
snail: el cargol
snowstorm: la tempesta de neu
soap: el sabó
soccer: el futbol
sofa: el sofà
soil: la terra
solitude: la solitud
solution: la solució
son: el fill
song: la cançó
sorrow: la pena
soul: una ànima
soup: la sopa
south: el sud
souvenir: el record
species: una espècie
specimen: la mostra
speech: el discurs
spelling: l'ortografia (f)
spice: una espècia
spider: una aranya
spontaneity: l'espontaneïtat (f)
spoon: la cullera
spoonful: la cullerada
spring: la primavera
stain: la taca
staircase: una escala
stairs: les escales (f)
stamina: la resistència
star: una estrella
state: un estat
station: una estació
steel: l'acer (m)
stew: el guisat
stomachache: el mal de panxa
store: la botiga
storm: la tempesta
story: la història
stove: els fogons
stranger: el desconegut
street: el carrer
strength: la força
stress: l'estrès (m)
strong-point: el punt fort
student: un estudiant
studio: un estudi
study-noun: un estudi
subordinate: el subordinat
subsidy: la subvenció
subtitle: el subtítol
suburb: el barri dels afores
success: un èxit
sugar: el sucre
suit: el vestit
suitcase: la maleta
summer: un estiu
summit: el cim
sunday: el diumenge
sunrise: la sortida del sol
sunset: la posta de sol
supplier: el proveïdor
suspension: la suspensió
sweater: el jersei
synopsis: la sinopsi
table: la taula
tactic: la tàctica
talent: el talent
task: la tasca
taxi: el taxi
tea: el te
teacher: el mestre
tear: la llàgrima
technical-drawing: el plànol
telescope: el telescopi
temptation: la temptació
tenacity: la tenacitat
tenant: el llogater
tennis: el tennis
terms: les condicions (f)
terrace: la terrassa
terrain: el terreny
theater: el teatre
theory: la teoria
thermometer: el termòmetre
thesis: la tesi
thief: el lladre
thing: la cosa
thirst: la set
ticket: el bitllet
tide: la marea
time: el temps
time-occasion: la vegada
times-period: els moments
timidity: la timidesa
tomato: el tomàquet
tone: el to
top: el cim
tourist: el turista
towel: la tovallola
town: la ciutat
traffic: el trànsit
traffic-light: el semàfor
train: el tren
tram: el tramvia
traveler: el viatger
tree: un arbre
trifle: la fotesa
trip: el viatge
truck: el camió
trust-noun: la confiança
truth: la veritat
tuesday: el dimarts
tulip: la tulipa
tunnel: el túnel
umbrella: el paraigua
university: la universitat
use-benefit: la utilitat
vaccine: la vacuna
valley: la vall
value: el valor
van: la furgoneta
vase: el gerro
vegetable: la verdura
vegetation: la vegetació
ventilation: la ventilació
verge: el caire
vicinity: la rodalia
village: el poble
villager: el vilatà
vinegar: el vinagre
violet: la violeta
violin: el violí
virtuoso: el virtuós
visa: el visat
visit-noun: la visita
visitor: el visitant
voice: la veu
volcano: el volcà
volunteer: el voluntari
wage: el sou
wait-noun: una espera
waiter: el cambrer
walk-noun: la passejada
wallet: la cartera
warning: un advertiment
washing-machine: la rentadora
watch-noun: el rellotge
water: l'aigua (f)
waterfall: la cascada
waterfront: la primera línia de mar
wave: una onada
way: la manera
way-route: el camí
website: el web
wedding: el casament
wedding-dress: el vestit de núvia
weed: la mala herba
week: la setmana
whale: la balena
wheat: el blat
wife: la dona
wildflower: la flor silvestre
wind: el vent
window: la finestra
winner: el guanyador
winter: un hivern
woman: la dona
wood: la fusta
word: la paraula
work-noun: la feina
worker: el treballador
workshop: el taller
world: el món
wound: la ferida
wrist: el canell
writer: un escriptor
yacht: el iot
year: un any
yoga: el ioga
younger-sister: la germana petita
youth: la joventut
zoology: la zoologia
able: capaç
absurd: absurd
accustomed: acostumat
additional: addicional
affordable: assequible
afraid: espantat
aghast: horroritzat
allergic: al·lèrgic
alone: sol
ancient: antic
annual: anual
antique: antic
apprehensive: neguitós
arduous: ardu
asleep: adormit
astonished: astorat
austere: auster
averse: contrari
bad: dolent
beautiful: bonic
big: gran
black: negre
blue: blau
brave: valent
bright: lluminós
brown: marró
bureaucratic: burocràtic
busy: ocupat
callous: despietat
candid: sincer
certain: segur
cheap: barat
chilly: fred
clean: net
clear: clar
close-adj: íntim
closed: tancat
coastal: costaner
cognitive: cognitiu
cold: fred
comfortable: còmode
conciliatory: conciliador
conscientious: conscienciós
contemporary: contemporani
contractual: contractual
convenient: convenient
convinced: convençut
correct: correcte
counterproductive: contraproduent
cozy: acollidor
credible: creïble
crowded: ple de gent
curious: curiós
cynical: cínic
daily: diari
dangerous: perillós
daunting: descoratjador
dear: estimat
delicious: deliciós
delighted: encantat
demanding: exigent
dense: espès
derelict: ruïnós
detailed: detallat
detrimental: perjudicial
different: diferent
difficult: difícil
disparaging: despectiu
distant: llunyà
dry: sec
durable: durador
easy: fàcil
eccentric: excèntric
elaborate: elaborat
elated: eufòric
elderly: ancià
elegant: elegant
embarrassed: avergonyit
eminent: eminent
empty: buit
energetic: enèrgic
enormous: enorme
entitled: amb dret
ephemeral: efímer
ethical: ètic
exhausted: esgotat
exhausting: esgotador
expensive: car
experienced: experimentat
extra: de més
fake: fals
familiar: familiar
famous: famós
fascinating: fascinant
faulty: defectuós
favorite: preferit
ferocious: ferotge
financial: econòmic
fine-acceptable: acceptable
first: primer
fixed: fix
flexible: flexible
forgetful: despistat
forlorn: desemparat
formal: formal
former-first: el primer
formidable: formidable
free-of-charge: gratuït
fresh: fresc
fried: fregit
full: ple
furious: furiós
future-adj: futur
generous: generós
gentle: suau
genuine: veritable
glad: content
gloomy: moix
good: bo
great-degree: gran
green: verd
haphazard: caòtic
happy: content
harmless: inofensiu
haughty: altiu
heavy: pesant
heavy-intense: intens
helpful: útil
heroic: heroic
high: alt
horrible: horrible
hostile: hostil
hot: calent
huge: enorme
human: humà
hungry: afamat
icy: gelat
immense: immens
impeccable: impecable
imperceptible: imperceptible
impossible: impossible
independent: independent
indignant: indignat
inexcusable: inexcusable
infallible: infal·lible
ingenious: enginyós
inscrutable: inescrutable
insensitive: desconsiderat
insightful: lúcid
ironic: irònic
isolated: aïllat
knowledgeable: entès
large: gran
last: últim
last-previous: passat
lasting: durador
late: amb retard
latter: el segon
lazy: mandrós
likely: probable
limitless: il·limitat
local: local
lonely: sol
long: llarg
lost: perdut
loud: fort
low: baix
ludicrous: ridícul
lyrical: líric
magnanimous: magnànim
magnificent: magnífic
main: principal
married: casat
meager: minso
medieval: medieval
melancholy: malenconiós
meteorological: meteorològic
methodical: metòdic
meticulous: meticulós
mild: lleu
mistaken: equivocat
modern: modern
modest-small: modest
monotonous: monòton
monthly: mensual
naive: ingenu
narrow: estret
near-adj: proper
necessary: necessari
negligible: insignificant
new: nou
next: següent
nice: bonic
noisy: sorollós
numb: entumit
obliged: obligat
offended: ofès
old: vell
only-adj: únic
optimistic: optimista
opulent: opulent
orange-color: taronja
ornate: ornamentat
outmoded: antiquat
painstaking: minuciós
paramount: primordial
perceptive: perspicaç
perfect: perfecte
phenomenal: espectacular
plain: simple
plausible: versemblant
pleasant: agradable
poisonous: verinós
popular: popular
possible: possible
precious: preciós
prestigious: prestigiós
profound: profund
prohibitive: prohibitiu
prone: propens
proud: orgullós
public: públic
punctual: puntual
quiet: tranquil
rare: rar
raw: cru
ready: preparat
realistic: realista
reasonable: raonable
red: vermell
refreshing: refrescant
regular: periòdic
reliable: fiable
relieved: alleujat
remarkable: notable
resounding: eixordador
retired: jubilat
rickety: atrotinat
right-person: encertat
rural: rural
safe: segur
salty: salat
same: mateix
sarcastic: sarcàstic
satisfied: satisfet
scared: espantat
second: segon
sedentary: sedentari
sensible: assenyat
sentimental: sentimental
serious: seriós
sharp: esmolat
short: curt
sick: malalt
small: petit
smooth: fi
soft: suau
solar: solar
sole: únic
solitary: solitari
spacious: espaiós
spare: de reserva
special: especial
spicy: picant
spontaneous: espontani
steep: costerut
still-motionless: quiet
strange: estrany
stray: de carrer
stressful: estressant
strict: estricte
stringent: rigorós
structural: estructural
stuffy: sufocant
suburban: dels afores
superficial: superficial
superfluous: superflu
surprised: sorprès
tacit: tàcit
tactful: amb tacte
talented: talentós
tall: alt
technical: tècnic
tedious: avorrit
third: tercer
thoughtful: considerat
timid: tímid
tiny: diminut
tired: cansat
touched: commogut
tranquil: tranquil
treacherous: traïdor
true: cert
unable: incapaç
unaware: desconeixedor
uncanny: inquietant
unemployed: a l'atur
unequivocal: inequívoc
unexpected: inesperat
unlikely: improbable
unnerving: inquietant
unusual: inusual
upset: disgustat
urban: urbà
urgent: urgent
useful: útil
useless: inútil
warm: calent
wary: desconfiat
wealthy: ric
well-paid: ben pagat
white: blanc
whole: sencer
wild: salvatge
wise: savi
wooden: de fusta
worth: digne
young: jove
abroad: a l'estranger
admittedly: certament
again: una altra vegada
ahead: endavant
all-the-more: encara més
almost: gairebé
already: ja
always: sempre
anyway: de tota manera
at-first: al principi
at-least: almenys
at-that-time: aleshores
away: lluny
back: de tornada
barely: amb prou feines
beforehand: abans
bravely: amb valentia
by-mistake: per error
calmly: amb calma
carefully: amb compte
clearly: clarament
completely: completament
confidently: amb seguretat
constantly: sense parar
correctly: correctament
desperately: desesperadament
differently: d'una altra manera
diligently: diligentment
earlier: abans
early: d'hora
easily: fàcilment
enormously: enormement
entirely: del tot
eventually: a la llarga
ever: alguna vegada
everywhere: pertot arreu
exactly: exactament
far: lluny
fiercely: aferrissadament
finally: finalment
first-adv: primer
first-time: per primera vegada
fluently: amb fluïdesa
for-free: de franc
formerly: antigament
frankly: francament
generally: generalment
generously: generosament
gently: suaument
gladly: de bon grat
happily: plàcidament
hard-adv: de valent
hardly: amb prou feines
hardly-ironic: no precisament
heavily: fort
here: aquí
high-adv: amunt
hysterically: histèricament
immediately: immediatament
in-detail: detalladament
in-person: en persona
incidentally: per cert
indefinitely: indefinidament
inside-adv: a dins
instinctively: instintivament
irrevocably: irrevocablement
just: tot just
last-night: ahir a la nit
late-adv: tard
later: més tard
legally: legalment
long-ago: fa temps
long-time: molt de temps
loudly: fort
necessarily: necessàriament
nervously: nerviosament
never: mai
nevertheless: malgrat tot
normally: normalment
notoriously: notòriament
now: ara
of-course: és clar
often: sovint
on-reflection: ben mirat
on-time: a temps
once: una vegada
once-formerly: temps enrere
one-day: un dia
online: en línia
outdoors: a l'aire lliure
outside-adv: a fora
overnight: en una nit
patiently: pacientment
perhaps: potser
precisely: exactament
probably: probablement
proudly: amb orgull
quickly: de pressa
quietly: sense fer soroll
quite-possibly: molt possiblement
rarely: rarament
rather: força
really: realment
reluctantly: a contracor
respectively: respectivament
right-direction: a la dreta
secretly: en secret
seldom: poques vegades
significantly: considerablement
silently: en silenci
simply: simplement
slightly: una mica
slowly: a poc a poc
smugly: amb suficiència
sometimes: de vegades
somewhat: una mica
soon: aviat
still: encara
substantially: substancialment
suddenly: de sobte
sufficiently: prou
surreptitiously: d'amagat
terribly: terriblement
there: allà
today: avui
together: junts
tomorrow: demà
tonight: aquesta nit
twice: dues vegades
unfortunately: malauradament
unusually: inusualment
upstairs: a dalt
usually: normalment
warmly: afectuosament
well: bé
wholly: del tot
wistfully: amb anhel
yesterday: ahir
yet: encara
