mia: Mia
ms-novak: la señora Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: el señor Silva
omar: Omar
tom: Tom
cairo: El Cairo
canada: Canadá
india: la India
paris: París
tokyo: Tokio
a-few: unos cuantos
a-little: un poco
about: sobre
about-to: a punto de
across: a través de
after: después de
against: contra
ago: hace
all: todo
along: a lo largo de
also: también
although: aunque
among: entre
and: y
any: cualquier
anyone: cualquiera
anything: cualquier cosa
anything-but: todo menos
around: alrededor de
as: como
as-if: como si
as-long-as: siempre que
as-soon-as: en cuanto
at: en
because: porque
because-of: a causa de
before: antes de
behind: detrás de
between: entre
both: ambos
but: pero
but-rather: sino
by: por
congratulations: felicidades
despite: a pesar de
down: abajo
during: durante
each-other: el uno al otro
eight: ocho
either: o bien
enough: suficiente
even: incluso
even-if: incluso si
every: cada
everyone: todos
everything: todo
excuse-me: disculpe
far-from: lejos de
few: pocos
five: cinco
for: para
for-duration: durante
forty: cuarenta
four: cuatro
from: de
he: él
her: su
his: su
how: cómo
how-long: cuánto tiempo
how-many: cuántos
how-much: cuánto
however: sin embargo
i: yo
if: si
in: en
in-accordance-with: de acuerdo con
in-case: por si
in-front: delante
in-terms-of: en cuanto a
in-view-of: en vista de
instead-of: en vez de
into: en
it: lo
its: su
judging-by: a juzgar por
just-as: así como
least: el menos
less: menos
let-alone: mucho menos
like-similar: como
little-amount: poco
many: muchos
million: millón
more: más
most: el más
much: mucho
my: mi
near: cerca de
neither: ni
next-to: junto a
nine: nueve
no: no
no-matter: no importa
no-sooner: apenas
nobody: nadie
none: ningún
nor: ni
not: no
nothing: nada
oclock: en punto
of: de
on: en
on-condition-that: a condición de que
one: uno
one-general: uno
only: solo
or: o
other: otro
otherwise: de lo contrario
our: nuestro
out: fuera
outside-of: fuera de
over: sobre
owing-to: debido a
own: propio
please: por favor
plenty: de sobra
provided-that: siempre y cuando
self: mismo
several: varios
she: ella
since: desde
six: seis
so: así que
so-degree: tan
so-that: para
some: algunos
someone: alguien
something: algo
sorry: perdón
such: tal
ten: diez
than: que
thank-you: gracias
that: ese
that-clause: que
their: su
then: entonces
they: ellos
thirty: treinta
this: este
three: tres
through: a través de
throughout: durante todo
thus: así
to: a
too: demasiado
toward: hacia
twelve: doce
twenty: veinte
two: dos
under: debajo de
unless: a menos que
until: hasta
up: arriba
very: muy
we: nosotros
what: qué
whatever: lo que sea
when: cuándo
when-link: cuando
where: dónde
where-from: de dónde
where-link: donde
where-to: adónde
whereas: mientras que
wherever: dondequiera
whether: si
which: cuál
whichever: cualquiera
while: mientras
who: quién
whoever: quienquiera
whose: de quién
whose-link: cuyo
why: por qué
with: con
with-all-due-respect: con el debido respeto
with-regard-to: con respecto a
within: en un plazo de
without: sin
yes: sí
you: tú
you-plural: ustedes
your: tu
abhor: aborrecer
accept: aceptar
accrue: devengarse
act: actuar
add: añadir
adhere: atenerse
admire: admirar
admit: admitir
adore: adorar
affect: afectar
afford: permitirse
agree-consent: acceder
alleviate: aliviar
allot: asignar
analyze: analizar
announce: anunciar
answer: contestar
apologize: disculparse
appear: aparecer
appreciate: agradecer
argue: discutir
arise: surgir
arrest: detener
arrive: llegar
ask: preguntar
ask-for: pedir
ask-request: pedir
attack: atacar
attend: asistir
attract: atraer
automate: automatizar
avoid: evitar
babysit: cuidar niños
bake: hornear
bark: ladrar
be: ser
become: volverse
beg: rogar
begin: comenzar
believe: creer
belong: pertenecer
bequeath: legar
blame: culpar
blow: soplar
boil: hervir
book-verb: reservar
borrow: tomar prestado
break-down: averiarse
break-intransitive: romperse
bring: traer
brood: cavilar
build: construir
burn: quemar
burn-intransitive: quemarse
buy: comprar
call: llamar
call-name: llamar
calm-verb: calmar
can: poder
cancel: cancelar
carry: llevar
catch: atrapar
catch-fire: incendiarse
catch-transport: alcanzar
cause: causar
celebrate: celebrar
change: cambiar
change-intransitive: cambiar
change-mind: cambiar de opinión
charge-battery: cargar
cheat-swindle: estafar
check: comprobar
chew: masticar
choose: elegir
chop: picar
clap: aplaudir
clean-verb: limpiar
clear-disperse: disiparse
climb: subir
close: cerrar
clutch: apretar
collaborate: colaborar
collect: coleccionar
collide: chocar
come: venir
commute: desplazarse al trabajo
compare: comparar
complain: quejarse
complicate: complicar
comply: cumplir
concede: reconocer
concentrate: concentrarse
conclude: concluir
condone: tolerar
confess: confesar
confide: confiar
confirm: confirmar
confuse-mix-up: confundir
consider: considerar
consider-regard: considerar
consult: consultar
contain: contener
continue: seguir
cook: cocinar
cooperate: cooperar
cost: costar
cough: toser
crawl: arrastrarse
create: crear
creep: avanzar con sigilo
criticize: criticar
cross: cruzar
cry: llorar
cut: cortar
damage-verb: dañar
dance: bailar
daydream: soñar despierto
deceive: engañar
decide: decidir
decline: declinar
decorate: decorar
deliver: entregar
demand: exigir
demolish: demoler
depend: depender
deprive: privar
descend: bajar
describe: describir
design-verb: diseñar
destroy: destruir
die: morir
diminish: disminuir
dine: cenar
disappear: desaparecer
discover: descubrir
discuss: discutir
disperse: dispersarse
do: hacer
donate: donar
draw: dibujar
drink: beber
drive: conducir
drown: ahogarse
dye: teñir
eat: comer
ebb: bajar
echo-verb: resonar
edit: editar
emulate: emular
end-verb: terminar
enter: entrar
estimate: calcular
evoke: evocar
exaggerate: exagerar
examine: examinar
excuse-verb: justificar
exist: haber
exit: salir
expect: esperar
expire: caducar
explain: explicar
express: expresar
fabricate: inventar
fail: fracasar
fail-to: no lograr
fall: caerse
fall-asleep: dormirse
fear-verb: temer
feed: dar de comer
feel: sentir
feign: fingir
fight: luchar
finance-verb: financiar
find: encontrar
finish: terminar
finish-rank: quedar
fish-verb: pescar
fit: quedar bien
fix: arreglar
flatter: halagar
flicker: parpadear
flourish: prosperar
fluctuate: fluctuar
fly: volar
follow: seguir
follow-advice: seguir
follow-logically: deducirse
forfeit: perder
forget: olvidar
forgive: perdonar
formulate: formular
frown: fruncir el ceño
fry: freír
fulfill: cumplir
gasp: quedarse sin aliento
gather: reunirse
gaze: contemplar
get: conseguir
giggle: soltar una risita
give: dar
gnaw: roer
go: ir
go-out: salir
go-shopping: ir de compras
grab: agarrar
grow: crecer
grow-up: crecer
grumble: refunfuñar
haggle: regatear
hand-out: repartir
hand-verb: entregar
hang: colgar
happen: pasar
harm-verb: perjudicar
hate: odiar
have: tener
hear: oír
help: ayudar
herald: presagiar
hesitate: dudar
hinder: dificultar
hire: contratar
hit: golpear
hold: sostener
hold-event: celebrar
honk: tocar la bocina
huddle: acurrucarse
hug: abrazar
hunt: cazar
hurt-injure: lastimarse
identify: identificar
ignore: ignorar
include: incluir
influence-verb: influir
inherit: heredar
insist: insistir
inspire: inspirar
interrupt: interrumpir
interview-verb: entrevistar
invite: invitar
iron-verb: planchar
itch: picar
keep: conservar
keep-store: guardar
kiss: besar
knit: tejer
know: saber
know-person: conocer
lack: carecer
lament: lamentar
land-verb: aterrizar
last-verb: durar
laugh: reírse
lead-to: conducir
learn: aprender
leave: salir
leave-behind: dejar
leave-in-state: dejar
lend: prestar
let: dejar
lie: estar tendido
like: gustar
listen: escuchar
live: vivir
lock: cerrar con llave
look: mirar
look-for: buscar
look-seem: verse
lose: perder
lose-game: perder
love: encantar
maintain: mantener
make: hacer
manage: lograr
march-verb: marchar
may: poder
may-allowed: poder
mean: significar
measure: medir
mediate: mediar
meet: encontrarse
meet-satisfy: cumplir
melt: derretirse
mention: mencionar
misplace: extraviar
miss: perder
miss-event: perderse
misunderstand: malinterpretar
move: moverse
multiply: multiplicarse
must: tener que
must-deduction: deber de
need: necesitar
neglect: descuidar
nod: asentir
notice: notar
obey: obedecer
offend: ofender
offer: ofrecer
open: abrir
order: pedir
outweigh: superar
overestimate: sobrestimar
oversee: supervisar
own-verb: poseer
pack: hacer la maleta
paint: pintar
pass: pasar
pass-exam: aprobar
pay: pagar
peel: pelar
perch: posarse
pin-verb: prender
plan-verb: planear
play: jugar
play-music: tocar
plummet: desplomarse
plunge: lanzarse
portray: retratar
postpone: aplazar
pounce: abalanzarse
pound-beat: palpitar
practice-verb: practicar
praise: elogiar
prefer: preferir
prepare: preparar
press: presionar
print: imprimir
prolong: prolongar
promise: prometer
pronounce: pronunciar
protect: proteger
prove: demostrar
provoke: provocar
publish: publicar
pull: tirar
push: empujar
put: poner
rain-verb: llover
raise: subir
raise-question: plantear
reach: llegar
read: leer
realize: darse cuenta
reassure: tranquilizar
rebuild: reconstruir
rebuke: reprender
receive: recibir
recognize: reconocer
recommend: recomendar
reduce: reducir
refund-verb: reembolsar
refuse: negarse
register: inscribirse
regret: lamentar
reject: rechazar
relax: relajarse
rely: depender
remain: quedar
remember: recordar
reminisce: rememorar
remove: quitar
renew: renovar
renovate: remodelar
rent-verb: alquilar
repair: reparar
repay: devolver
reply: responder
report-verb: informar
require: exigir
rescue: rescatar
resent: tomarse a mal
resign: renunciar
respect-verb: respetar
respond: responder
return: volver
revise: revisar
ring-verb: sonar
rise: aumentar
rub: frotar
ruin: arruinar
rumble: retumbar
run: correr
run-away: huir
rush-in: irrumpir
rustle: crujir
sacrifice-verb: sacrificar
sail: navegar
save: salvar
save-economize: ahorrar
save-money: ahorrar
say: decir
scrutinize: escudriñar
search: buscar
search-through: registrar
see: ver
seem: parecer
sell: vender
send: enviar
serve: servir
set-clock: poner en hora
share: compartir
shave: afeitarse
shimmer: relucir
should: deber
shout: gritar
show: mostrar
shrink: disminuir
sigh: suspirar
sign: firmar
sing: cantar
singe: chamuscar
sink-verb: hundirse
sit: estar sentado
sit-down: sentarse
skew: sesgar
sleep: dormir
smell: oler
smile: sonreír
snore: roncar
solve: resolver
sound-verb: sonar
speak: hablar
speculate: especular
spend: gastar
spend-time: pasar
sprout: germinar
squander: derrochar
stand: estar de pie
stand-up: levantarse
stare: mirar fijamente
start: empezar
stay: quedarse
steal: robar
step-verb: pisar
stipulate: estipular
stir: revolver
stop: parar
stop-doing: dejar de
study: estudiar
submit: presentar
subsidize: subvencionar
substantiate: respaldar
succeed: tener éxito
succumb: sucumbir
suffer: sufrir
suffice: bastar
suggest: sugerir
support: apoyar
survive: sobrevivir
suspect: sospechar
swap: intercambiar
sweep: barrer
swim: nadar
take: tomar
take-medicine: tomar
take-out: sacar
take-part: participar
take-somewhere: llevar
take-time: llevar
take-transport: tomar
talk: hablar
taste-verb: probar
teach: enseñar
teem: rebosar
tell: decir
tell-instruct: decir
tend: tender
test-verb: poner a prueba
thank: agradecer
think: pensar
throw: lanzar
tidy-verb: ordenar
tie: atar
touch: tocar
translate: traducir
travel: viajar
treat-medically: atender
trust: confiar
try: intentar
try-on: probarse
turn: girar
turn-back: dar media vuelta
turn-off: apagar
turn-out: resultar
underestimate: subestimar
understand: entender
unpack: deshacer la maleta
unplug: desenchufar
unravel: desentrañar
update: actualizar
use: usar
value-verb: valorar
vanish: desaparecer
vindicate: dar la razón
visit: visitar
wait: esperar
wake-up: despertarse
walk: caminar
want: querer
warn: advertir
wash: lavar
waste: desperdiciar
watch: ver
weaken: debilitar
wear: llevar
whisper: susurrar
win: ganar
wish: desear
withdraw: retirarse
wonder: preguntarse
work: trabajar
work-function: funcionar
worry: preocuparse
worry-someone: preocupar
write: escribir
yawn: bostezar
ability: la capacidad
accident: el accidente
accountant: el contador
accuracy: la exactitud
address: la dirección
admirer: el admirador
advantage: la ventaja
advertising: la publicidad
advice: el consejo
afternoon: la tarde
agility: la agilidad
agreement: el acuerdo
airline: la aerolínea
airport: el aeropuerto
alarm-clock: el despertador
amateur: el aficionado
amazement: el asombro
amount: la cantidad
animal: el animal
ankle: el tobillo
annex: el anexo
anniversary: el aniversario
anonymity: el anonimato
answer-noun: la respuesta
anthology: la antología
anthropology: la antropología
apartment: el apartamento
apology: la disculpa
applause: el aplauso
apple: la manzana
appliance: el electrodoméstico
applicant: el solicitante
application: la solicitud
appointment: la cita
apprentice: el aprendiz
apprenticeship: el aprendizaje
april: abril
aptitude: la aptitud
architect: el arquitecto
architecture: la arquitectura
area: la zona
argument-quarrel: la discusión
armchair: el sillón
army: el ejército
article: el artículo
artifact: la pieza arqueológica
artist: el artista
assistant: el ayudante
attention: la atención
audience: el público
authenticity: la autenticidad
author: el autor
back-body: la espalda
backpack: la mochila
backup: la copia de seguridad
bag: el bolso
baker: el panadero
bakery: la panadería
balcony: el balcón
bank: el banco
banker: el banquero
basement: el sótano
basket: la cesta
bathroom: el baño
beach: la playa
beard: la barba
bed: la cama
bedroom: el dormitorio
bee: la abeja
beginner: el principiante
beginning: el principio
behavior: el comportamiento
bell: la campana
belongings: las pertenencias
bench: el banco
beneficiary: el beneficiario
bestseller: el éxito de ventas
bicycle: la bicicleta
bill: la cuenta
biodiversity: la biodiversidad
biology: la biología
birthday: el cumpleaños
blanket: la manta
blister: la ampolla
boat: el barco
body: el cuerpo
bone: el hueso
book: el libro
booking: la reserva
border: la frontera
boss: el jefe
bottle: la botella
bottom: el fondo
bouquet: el ramo
bowl: el tazón
box: la caja
bracelet: la pulsera
branch: la rama
bread: el pan
breakfast: el desayuno
brevity: la brevedad
bribe: el soborno
bridge: el puente
brochure: el folleto
budget: el presupuesto
building: el edificio
burglar: el ladrón
bus: el autobús
butter: la mantequilla
button: el botón
buyer: el comprador
cabbage: el repollo
cable: el cable
cafe: la cafetería
cake: el pastel
calamity: la calamidad
calculation: el cálculo
campaign: la campaña
candidate: el candidato
candle: la vela
canoe: la canoa
car: el coche
carpenter: el carpintero
carrot: la zanahoria
case: el caso
castle: el castillo
cat: el gato
cave: la cueva
ceiling: el techo
celebrity: la celebridad
cellar: el sótano
cello: el violonchelo
century: el siglo
chair: la silla
change-noun: el cambio
chapter: el capítulo
character-story: el personaje
cheese: el queso
cherry: la cereza
chess: el ajedrez
child: el niño
chimney: la chimenea
chocolate: el chocolate
circle: el círculo
claim-noun: la afirmación
classroom: el aula
client: el cliente
climate: el clima
clinic: la clínica
clock: el reloj
closet: el armario
closing-time: la hora de cierre
coal: el carbón
coast: la costa
coat: el abrigo
coffee: el café
cold-noun: el frío
collaboration: la colaboración
collapse-noun: la quiebra
colleague: el colega
collection: la colección
color: el color
commodity: la mercancía
communication: la comunicación
community: la comunidad
companionship: la compañía
company: la empresa
compensation: la indemnización
competition: el concurso
complaint: la queja
concern: la preocupación
concert: el concierto
conductor: el director de orquesta
conference: el congreso
conference-room: la sala de reuniones
confidence: la confianza
conjecture: la conjetura
consternation: la consternación
constraint: la limitación
consultation: la consulta
contest: el concurso
contract: el contrato
contractor: el contratista
cook-noun: el cocinero
cookie: la galleta
cooking: la cocina
copy: la copia
copy-imitation: la copia
corner: la esquina
corporation: la corporación
correlation: la correlación
cost-noun: el costo
cottage: la casa de campo
counsel: el consejo
country: el país
countryside: el campo
course-direction: el rumbo
criterion: el criterio
critic: el crítico
criticism: la crítica
crowd: la multitud
crumb: la miga
cup: la taza
curator: el conservador
current-water: la corriente
curtain: la cortina
customer: el cliente
cyclist: el ciclista
damage: el daño
data: los datos
date: la fecha
daughter: la hija
dawn: el amanecer
day: el día
daytime: el día
debt: la deuda
decade: la década
deceit: el engaño
decision: la decisión
degree: el grado
delay: el retraso
delivery: el envío
demolition: la demolición
dentist: el dentista
deposit: el depósito
derision: la burla
desert: el desierto
design: el diseño
desire: el deseo
desk: el escritorio
dessert: el postre
diagram: el diagrama
difference: la diferencia
dinner: la cena
diploma: el diploma
director: el director
discount: el descuento
discovery: el descubrimiento
dishes: los platos
dismay: la consternación
dispute: la disputa
doctor: el médico
document: el documento
dog: el perro
doll: la muñeca
door: la puerta
doubt-noun: la duda
draft: el borrador
drawback: el inconveniente
drawing: el dibujo
dress: el vestido
driver: el conductor
drought: la sequía
drudgery: el trabajo pesado
duty: el deber
eagle: el águila
ear: la oreja
economy: la economía
editor: el editor
egg: el huevo
electricity: la electricidad
elephant: el elefante
elevator: el ascensor
embassy: la embajada
employee: el empleado
employer: el empleador
end: el final
ending: el final
energy: la energía
engine: el motor
engineer: el ingeniero
english: el inglés
entrance: la entrada
envelope: el sobre
environment: el medio ambiente
equipment: el equipo
evening: la noche
evidence: las pruebas
exam: el examen
exhibition: la exposición
experience: la experiencia
experiment: el experimento
expert: el experto
explanation: la explicación
explosion: la explosión
extent: la medida
extinction: la extinción
eye: el ojo
fabric: la tela
face: la cara
fact: el hecho
factory: la fábrica
fame: la fama
family: la familia
farm: la granja
father: el padre
fatigue: la fatiga
fear: el miedo
fence: la cerca
ferry: el ferri
festival: el festival
fever: la fiebre
field: el campo
figure-number: la cifra
figure-person: la figura
final-match: la final
finger: el dedo
fire-blaze: el incendio
firefighter: el bombero
fireplace: la chimenea
fish: el pescado
flattery: la adulación
flavor: el sabor
flaw: el defecto
flight: el vuelo
flood: la inundación
flower: la flor
flute: la flauta
fog: la niebla
food: la comida
food-additive: el aditivo alimentario
foot: el pie
forecast: el pronóstico
fossil: el fósil
fountain: la fuente
friday: el viernes
fridge: el refrigerador
friend: el amigo
friendship: la amistad
fruit: la fruta
frustration: la frustración
frying-pan: la sartén
furniture: los muebles
future: el futuro
gale: el vendaval
gallery: la galería
garage: el garaje
garden: el jardín
gardener: el jardinero
garlic: el ajo
gate: el portón
gem: la joya
genius: el genio
gift: el regalo
glasses: las gafas
glove: el guante
goalkeeper: el portero
goods: la mercancía
goose: el ganso
gourmet: el sibarita
graduation: la graduación
grass: el césped
grievance: la queja
guest: el invitado
guidebook: la guía
guitar: la guitarra
gym: el gimnasio
habit: la costumbre
hand: la mano
happiness: la felicidad
harbor: el puerto
hat: el gorro
head: la cabeza
headline: el titular
heart: el corazón
heating: la calefacción
hedge: el seto
helicopter: el helicóptero
helmet: el casco
help-noun: la ayuda
hero: el protagonista
hero-brave: el héroe
heroine: la protagonista
highway: la autopista
hill: la colina
holiday: el día festivo
home: la casa
honey: la miel
hospital: el hospital
hostel: el albergue
hotel: el hotel
hour: la hora
house: la casa
hunger: el hambre
husband: el marido
hypothesis: la hipótesis
ice: el hielo
ice-cream: el helado
idea: la idea
idiosyncrasy: la manía
illness: la enfermedad
income: los ingresos
infection: la infección
ingredient: el ingrediente
inheritance: la herencia
injustice: la injusticia
insect: el insecto
inside: el interior
inspection: la inspección
instrument: el instrumento
insurance: el seguro
intention: la intención
interest-money: los intereses
intermediary: el intermediario
intuition: la intuición
investigation: la investigación
investor: el inversor
invoice: la factura
iron: el hierro
island: la isla
itinerary: el itinerario
jacket: la chaqueta
jam: la mermelada
jargon: la jerga
jazz: el jazz
job: el trabajo
job-interview: la entrevista
journalism: el periodismo
journalist: el periodista
journey: el viaje
joy: la alegría
judge-contest: el juez
judgment: el criterio
juice: el jugo
key: la llave
kind: el tipo
kitchen: la cocina
kitten: el gatito
knack: la facilidad
knife: el cuchillo
laboratory: el laboratorio
lack-noun: la falta
ladder: la escalera
lake: el lago
landlady: la casera
landlord: el casero
language: el idioma
lap: el regazo
laptop: el portátil
lawyer: el abogado
leak-noun: la fuga
lease: el contrato de alquiler
lecture: la conferencia
lesson: la clase
letter: la carta
lettuce: la lechuga
library: la biblioteca
life: la vida
light: la luz
light-lamp: la luz
lighting: la iluminación
likelihood: la probabilidad
list: la lista
loan: el préstamo
logo: el logotipo
loss: la pérdida
luck: la suerte
luggage: el equipaje
malfunction: la avería
malice: la malicia
man: el hombre
manager: el gerente
manufacturer: el fabricante
manuscript: el manuscrito
map: el mapa
marathon: el maratón
mark: la marca
market: el mercado
marriage: el matrimonio
masterpiece: la obra maestra
material: el material
matter: el asunto
meadow: el prado
meal: la comida
meaning: el significado
meat: la carne
mechanic: el mecánico
mechanism: el mecanismo
medal: la medalla
medication: el medicamento
medicine: la medicina
meeting: la reunión
melody: la melodía
memory: la memoria
memory-recollection: el recuerdo
menu: la carta
merger: la fusión
merit: el mérito
message: el mensaje
method: el método
methodology: la metodología
microscope: el microscopio
middle: el centro
midnight: la medianoche
milk: la leche
mill: el molino
millionaire: el millonario
mind: la mente
minute: el minuto
mirror: el espejo
mistake: el error
misunderstanding: el malentendido
mixture: la mezcla
model-original: el modelo
moment: el momento
monday: el lunes
money: el dinero
month: el mes
moonlight: la luz de la luna
morning: la mañana
mother: la madre
motorcycle: la moto
mountain: la montaña
mountaineer: el alpinista
mouse: el ratón
mouth: la boca
movie: la película
museum: el museo
mushroom: el champiñón
music: la música
musical-instrument: el instrumento musical
mystery: el misterio
name: el nombre
nap: la siesta
necessity: la necesidad
necklace: el collar
neighbor: el vecino
neighborhood: el barrio
news: la noticia
newspaper: el periódico
night: la noche
noise: el ruido
noon: el mediodía
north: el norte
nose: la nariz
nostalgia: la nostalgia
note: la nota
novel: la novela
number: el número
nurse: el enfermero
object: el objeto
obligation: la obligación
ocean: el océano
offer-noun: la oferta
office: la oficina
old-age: la vejez
older-brother: el hermano mayor
olive: la aceituna
onion: la cebolla
opinion: la opinión
optimist: el optimista
option: la opción
orchard: el huerto
orchestra: la orquesta
origin: el origen
outcome: el resultado
outset: el principio
outside: el exterior
owl: el búho
package: el paquete
page: la página
pain: el dolor
painting: el cuadro
pan: la sartén
pancake: el panqueque
panorama: el panorama
parasite: el parásito
parent: los padres
park: el parque
parrot: el loro
part: la parte
participant: el participante
party: la fiesta
party-contract: la parte
passenger: el pasajero
passport: el pasaporte
past-noun: el pasado
pasta: la pasta
path: el sendero
patience: la paciencia
patient: el paciente
payment: el pago
peach: el durazno
peanut: el cacahuete
pear: la pera
peasant: el campesino
pedestrian: el peatón
pencil: el lápiz
peninsula: la península
pension: la pensión
people: la gente
person: la persona
pessimist: el pesimista
pharmacy: la farmacia
philanthropist: el filántropo
phone: el teléfono
photo: la foto
piano: el piano
picnic: el pícnic
pie: la tarta
piece: el trozo
pigeon: la paloma
pill: la pastilla
pine-tree: el pino
pineapple: la piña
pizza: la pizza
place: el lugar
plan: el plan
plane: el avión
planet: el planeta
plant: la planta
plastic: el plástico
plate: el plato
platform: el andén
plumber: el plomero
plumbing: las tuberías
population: la población
porch: el porche
portrait: el retrato
possibility: la posibilidad
postcard: la postal
posterity: la posteridad
pot: la olla
potato: la papa
precision: la precisión
preconception: el prejuicio
predecessor: el predecesor
presentation: la presentación
price: el precio
printer: la impresora
prize: el premio
problem: el problema
procedure: el trámite
profession: la profesión
professional-noun: el profesional
professor: el profesor
profit: la ganancia
profitability: la rentabilidad
progress: el progreso
project: el proyecto
proof: la prueba
proposal: la propuesta
proposition: la propuesta
publisher: la editorial
pumpkin: la calabaza
puppy: el cachorro
purpose: el propósito
qualm: el reparo
queen: la reina
question: la pregunta
radiator: el radiador
rain: la lluvia
rainbow: el arcoíris
raincoat: el impermeable
reader: el lector
reason: la razón
reassurance: la seguridad
receipt: el recibo
recipe: la receta
recluse: el ermitaño
reconciliation: la reconciliación
refrigerator: el refrigerador
refund: el reembolso
region: la región
remark: el comentario
remorse: el remordimiento
removal: la eliminación
rent-noun: el alquiler
repair-noun: la reparación
report: el informe
reproach: el reproche
requirement: el requisito
research: la investigación
researcher: el investigador
resemblance: el parecido
reservation: la reserva
resident: el residente
resilience: la resiliencia
resource: el recurso
restaurant: el restaurante
restoration: la restauración
restroom: el baño
result: el resultado
rice: el arroz
rift: la ruptura
right-entitlement: el derecho
ring: el anillo
risk: el riesgo
river: el río
road: la carretera
rock: la roca
room: la habitación
roommate: el compañero de cuarto
route: la ruta
routine: la rutina
rug: la alfombra
rule: la norma
rumor: el rumor
runner: el corredor
sacrifice: el sacrificio
safety: la seguridad
sailor: el marinero
salad: la ensalada
salary: el sueldo
sale: la venta
salt: la sal
sample: la muestra
sandal: la sandalia
sandwich: el sándwich
sarcasm: el sarcasmo
saturday: el sábado
sauce: la salsa
savings: los ahorros
scarf: la bufanda
schedule: el horario
scholarship: la beca
school: la escuela
science: la ciencia
scientist: el científico
scooter: la motoneta
screenplay: el guion
seat: el asiento
second-time: el segundo
seed: la semilla
seedling: el brote
seller: el vendedor
seminar: el seminario
sequel: la continuación
service-transport: el servicio
setback: el contratiempo
shame: la vergüenza
share-stock: la acción
shelf: el estante
shift: el turno
ship: el barco
shirt: la camisa
shoe: el zapato
shoelace: el cordón
shower: la ducha
side: el lado
side-effect: el efecto secundario
silence: el silencio
silhouette: la silueta
simplicity: la sencillez
situation: la situación
sketch: el boceto
sketchbook: el cuaderno de dibujo
sleep-noun: el sueño
slice: la porción
smell-noun: el olor
smile-noun: la sonrisa
snail: el caracol
snowstorm: la tormenta de nieve
soap: el jabón
soccer: el fútbol
sofa: el sofá
soil: la tierra
solitude: la soledad
solution: la solución
son: el hijo
song: la canción
sorrow: la pena
soul: el alma
soup: la sopa
south: el sur
souvenir: el recuerdo
species: la especie
specimen: el ejemplar
speech: el discurso
spelling: la ortografía
spice: la especia
spider: la araña
spontaneity: la espontaneidad
spoon: la cuchara
spoonful: la cucharada
spring: la primavera
stain: la mancha
staircase: la escalera
stairs: las escaleras
stamina: la resistencia
star: la estrella
state: el estado
station: la estación
steel: el acero
stew: el guiso
stomachache: el dolor de estómago
store: la tienda
storm: la tormenta
story: el cuento
stove: el fogón
stranger: el desconocido
street: la calle
strength: la fuerza
stress: el estrés
strong-point: el punto fuerte
student: el estudiante
studio: el estudio
study-noun: el estudio
subordinate: el subordinado
subsidy: la subvención
subtitle: el subtítulo
suburb: las afueras
success: el éxito
sugar: el azúcar
suit: el traje
suitcase: la maleta
summer: el verano
summit: la cumbre
sunday: el domingo
sunrise: el amanecer
sunset: el atardecer
supplier: el proveedor
suspension: la suspensión
sweater: el suéter
synopsis: la sinopsis
table: la mesa
tactic: la táctica
talent: el talento
task: la tarea
taxi: el taxi
tea: el té
teacher: el profesor
tear: la lágrima
technical-drawing: el plano
telescope: el telescopio
temptation: la tentación
tenacity: la tenacidad
tenant: el inquilino
tennis: el tenis
terms: las condiciones
terrace: la terraza
terrain: el terreno
theater: el teatro
theory: la teoría
thermometer: el termómetro
thesis: la tesis
thief: el ladrón
thing: la cosa
thirst: la sed
ticket: el boleto
tide: la marea
time: el tiempo
time-occasion: la vez
times-period: los tiempos
timidity: la timidez
tomato: el tomate
tone: el tono
top: la cima
tourist: el turista
towel: la toalla
town: la ciudad
traffic: el tráfico
traffic-light: el semáforo
train: el tren
tram: el tranvía
traveler: el viajero
tree: el árbol
trifle: la nimiedad
trip: el viaje
truck: el camión
trust-noun: la confianza
truth: la verdad
tuesday: el martes
tulip: el tulipán
tunnel: el túnel
umbrella: el paraguas
university: la universidad
use-benefit: la utilidad
vaccine: la vacuna
valley: el valle
value: el valor
van: la camioneta
vase: el jarrón
vegetable: la verdura
vegetation: la vegetación
ventilation: la ventilación
verge: el borde
vicinity: los alrededores
village: el pueblo
villager: el aldeano
vinegar: el vinagre
violet: la violeta
violin: el violín
virtuoso: el virtuoso
visa: la visa
visit-noun: la visita
visitor: el visitante
voice: la voz
volcano: el volcán
volunteer: el voluntario
wage: el salario
wait-noun: la espera
waiter: el camarero
walk-noun: el paseo
wallet: la billetera
warning: la advertencia
washing-machine: la lavadora
watch-noun: el reloj
water: el agua
waterfall: la cascada
waterfront: la orilla del mar
wave: la ola
way: la manera
way-route: el camino
website: el sitio web
wedding: la boda
wedding-dress: el vestido de novia
weed: la maleza
week: la semana
whale: la ballena
wheat: el trigo
wife: la esposa
wildflower: la flor silvestre
wind: el viento
window: la ventana
winner: el ganador
winter: el invierno
woman: la mujer
wood: la madera
word: la palabra
work-noun: el trabajo
worker: el trabajador
workshop: el taller
world: el mundo
wound: la herida
wrist: la muñeca
writer: el escritor
yacht: el yate
year: el año
yoga: el yoga
younger-sister: la hermana menor
youth: la juventud
zoology: la zoología
able: capaz
absurd: absurdo
accustomed: acostumbrado
additional: adicional
affordable: asequible
afraid: temeroso
aghast: horrorizado
allergic: alérgico
alone: solo
ancient: antiguo
annual: anual
antique: antiguo
apprehensive: inquieto
arduous: arduo
asleep: dormido
astonished: asombrado
austere: austero
averse: reacio
bad: malo
beautiful: hermoso
big: grande
black: negro
blue: azul
brave: valiente
bright: luminoso
brown: marrón
bureaucratic: burocrático
busy: ocupado
callous: despiadado
candid: sincero
certain: seguro
cheap: barato
chilly: frío
clean: limpio
clear: claro
close-adj: cercano
closed: cerrado
coastal: costero
cognitive: cognitivo
cold: frío
comfortable: cómodo
conciliatory: conciliador
conscientious: concienzudo
contemporary: contemporáneo
contractual: contractual
convenient: conveniente
convinced: convencido
correct: correcto
counterproductive: contraproducente
cozy: acogedor
credible: creíble
crowded: lleno de gente
curious: curioso
cynical: cínico
daily: diario
dangerous: peligroso
daunting: abrumador
dear: querido
delicious: delicioso
delighted: encantado
demanding: exigente
dense: denso
derelict: ruinoso
detailed: detallado
detrimental: perjudicial
different: diferente
difficult: difícil
disparaging: despectivo
distant: lejano
dry: seco
durable: duradero
easy: fácil
eccentric: excéntrico
elaborate: elaborado
elated: eufórico
elderly: anciano
elegant: elegante
embarrassed: avergonzado
eminent: eminente
empty: vacío
energetic: enérgico
enormous: enorme
entitled: con derecho
ephemeral: efímero
ethical: ético
exhausted: agotado
exhausting: agotador
expensive: caro
experienced: experimentado
extra: extra
fake: falso
familiar: familiar
famous: famoso
fascinating: fascinante
faulty: defectuoso
favorite: favorito
ferocious: feroz
financial: económico
fine-acceptable: aceptable
first: primero
fixed: fijo
flexible: flexible
forgetful: olvidadizo
forlorn: desolado
formal: formal
former-first: el primero
formidable: formidable
free-of-charge: gratuito
fresh: fresco
fried: frito
full: lleno
furious: furioso
future-adj: futuro
generous: generoso
gentle: suave
genuine: verdadero
glad: contento
gloomy: desanimado
good: bueno
great-degree: grande
green: verde
haphazard: improvisado
happy: feliz
harmless: inofensivo
haughty: altivo
heavy: pesado
heavy-intense: fuerte
helpful: útil
heroic: heroico
high: alto
horrible: horrible
hostile: hostil
hot: caliente
huge: enorme
human: humano
hungry: hambriento
icy: helado
immense: inmenso
impeccable: impecable
imperceptible: imperceptible
impossible: imposible
independent: independiente
indignant: indignado
inexcusable: imperdonable
infallible: infalible
ingenious: ingenioso
inscrutable: inescrutable
insensitive: desconsiderado
insightful: perspicaz
ironic: irónico
isolated: aislado
knowledgeable: entendido
large: grande
last: último
last-previous: pasado
lasting: duradero
late: atrasado
latter: este último
lazy: perezoso
likely: probable
limitless: ilimitado
local: local
lonely: solo
long: largo
lost: perdido
loud: fuerte
low: bajo
ludicrous: ridículo
lyrical: lírico
magnanimous: magnánimo
magnificent: magnífico
main: principal
married: casado
meager: escaso
medieval: medieval
melancholy: melancólico
meteorological: meteorológico
methodical: metódico
meticulous: minucioso
mild: leve
mistaken: equivocado
modern: moderno
modest-small: modesto
monotonous: monótono
monthly: mensual
naive: ingenuo
narrow: estrecho
near-adj: cercano
necessary: necesario
negligible: insignificante
new: nuevo
next: próximo
nice: bonito
noisy: ruidoso
numb: entumecido
obliged: obligado
offended: ofendido
old: viejo
only-adj: único
optimistic: optimista
opulent: opulento
orange-color: naranja
ornate: ornamentado
outmoded: anticuado
painstaking: esmerado
paramount: primordial
perceptive: perspicaz
perfect: perfecto
phenomenal: fenomenal
plain: simple
plausible: verosímil
pleasant: agradable
poisonous: venenoso
popular: popular
possible: posible
precious: valioso
prestigious: prestigioso
profound: profundo
prohibitive: prohibitivo
prone: propenso
proud: orgulloso
public: público
punctual: puntual
quiet: tranquilo
rare: raro
raw: crudo
ready: listo
realistic: realista
reasonable: razonable
red: rojo
refreshing: refrescante
regular: periódico
reliable: confiable
relieved: aliviado
remarkable: notable
resounding: clamoroso
retired: jubilado
rickety: desvencijado
right-person: en lo cierto
rural: rural
safe: seguro
salty: salado
same: mismo
sarcastic: sarcástico
satisfied: satisfecho
scared: asustado
second: segundo
sedentary: sedentario
sensible: sensato
sentimental: sentimental
serious: serio
sharp: afilado
short: corto
sick: enfermo
small: pequeño
smooth: homogéneo
soft: suave
solar: solar
sole: único
solitary: solitario
spacious: amplio
spare: de repuesto
special: especial
spicy: picante
spontaneous: espontáneo
steep: empinado
still-motionless: quieto
strange: extraño
stray: callejero
stressful: estresante
strict: estricto
stringent: riguroso
structural: estructural
stuffy: sofocante
suburban: de las afueras
superficial: superficial
superfluous: superfluo
surprised: sorprendido
tacit: tácito
tactful: considerado
talented: talentoso
tall: alto
technical: técnico
tedious: tedioso
third: tercero
thoughtful: atento
timid: tímido
tiny: diminuto
tired: cansado
touched: conmovido
tranquil: tranquilo
treacherous: traicionero
true: cierto
unable: incapaz
unaware: ajeno
uncanny: asombroso
unemployed: desempleado
unequivocal: inequívoco
unexpected: inesperado
unlikely: improbable
unnerving: inquietante
unusual: inusual
upset: molesto
urban: urbano
urgent: urgente
useful: útil
useless: inútil
warm: cálido
wary: receloso
wealthy: adinerado
well-paid: bien pagado
white: blanco
whole: entero
wild: salvaje
wise: sabio
wooden: de madera
worth: digno
young: joven
abroad: en el extranjero
admittedly: ciertamente
again: de nuevo
ahead: adelante
all-the-more: tanto más
almost: casi
already: ya
always: siempre
anyway: de todos modos
at-first: al principio
at-least: al menos
at-that-time: entonces
away: lejos
back: de vuelta
barely: apenas
beforehand: de antemano
bravely: con valentía
by-mistake: por error
calmly: con calma
carefully: con cuidado
clearly: claramente
completely: completamente
confidently: con seguridad
constantly: constantemente
correctly: correctamente
desperately: desesperadamente
differently: de otra manera
diligently: con diligencia
earlier: antes
early: temprano
easily: fácilmente
enormously: enormemente
entirely: del todo
eventually: al final
ever: alguna vez
everywhere: por todas partes
exactly: exactamente
far: lejos
fiercely: con fiereza
finally: por fin
first-adv: primero
first-time: por primera vez
fluently: con fluidez
for-free: gratis
formerly: antaño
frankly: francamente
generally: generalmente
generously: generosamente
gently: suavemente
gladly: con gusto
happily: plácidamente
hard-adv: con empeño
hardly: apenas
hardly-ironic: no precisamente
heavily: fuerte
here: aquí
high-adv: alto
hysterically: histéricamente
immediately: inmediatamente
in-detail: en detalle
in-person: en persona
incidentally: por cierto
indefinitely: indefinidamente
inside-adv: dentro
instinctively: instintivamente
irrevocably: irrevocablemente
just: recién
last-night: anoche
late-adv: tarde
later: después
legally: legalmente
long-ago: hace mucho
long-time: mucho tiempo
loudly: fuerte
necessarily: necesariamente
nervously: con nerviosismo
never: nunca
nevertheless: aun así
normally: normalmente
notoriously: notoriamente
now: ahora
of-course: por supuesto
often: a menudo
on-reflection: pensándolo bien
on-time: a tiempo
once: una vez
once-formerly: en otro tiempo
one-day: un día
online: en línea
outdoors: al aire libre
outside-adv: fuera
overnight: en una noche
patiently: pacientemente
perhaps: quizá
precisely: precisamente
probably: probablemente
proudly: con orgullo
quickly: rápidamente
quietly: sin hacer ruido
quite-possibly: muy posiblemente
rarely: rara vez
rather: bastante
really: realmente
reluctantly: a regañadientes
respectively: respectivamente
right-direction: a la derecha
secretly: en secreto
seldom: rara vez
significantly: considerablemente
silently: en silencio
simply: simplemente
slightly: ligeramente
slowly: despacio
smugly: con suficiencia
sometimes: a veces
somewhat: algo
soon: pronto
still: todavía
substantially: sustancialmente
suddenly: de repente
sufficiently: suficientemente
surreptitiously: a escondidas
terribly: terriblemente
there: allí
today: hoy
together: juntos
tomorrow: mañana
tonight: esta noche
twice: dos veces
unfortunately: lamentablemente
unusually: inusualmente
upstairs: arriba
usually: normalmente
warmly: con cariño
well: bien
wholly: del todo
wistfully: con anhelo
yesterday: ayer
yet: todavía
