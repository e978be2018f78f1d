mia: Mia
ms-novak: Sra. Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: Sr. Silva
omar: Omar
tom: Tom
cairo: o Cairo
canada: o Canadá
india: a Índia
paris: Paris
tokyo: Tóquio
a-few: alguns
a-little: um pouco
about: sobre
about-to: prestes a
across: através de
after: depois de
against: contra
ago: atrás
all: todo
along: ao longo de
also: também
although: embora
among: entre
and: e
any: qualquer
anyone: alguém
anything: qualquer coisa
anything-but: tudo menos
around: em volta de
as: como
as-if: como se
as-long-as: desde que
as-soon-as: assim que
at: em
because: porque
because-of: por causa de
before: antes de
behind: atrás de
between: entre
both: ambos
but: mas
but-rather: mas sim
by: por
congratulations: parabéns
despite: apesar de
down: para baixo
during: durante
each-other: um ao outro
eight: oito
either: ou
enough: suficiente
even: até mesmo
even-if: mesmo que
every: cada
everyone: todos
everything: tudo
excuse-me: com licença
far-from: longe de
few: poucos
five: cinco
for: para
for-duration: por
forty: quarenta
four: quatro
from: de
he: ele
her: dela
his: dele
how: como
how-long: quanto tempo
how-many: quantos
how-much: quanto
however: porém
i: eu
if: se
in: em
in-accordance-with: de acordo com
in-case: para o caso de
in-front: na frente
in-terms-of: em termos de
in-view-of: em vista de
instead-of: em vez de
into: para dentro de
it: isso
its: seu
judging-by: a julgar por
just-as: assim como
least: o menos
less: menos
let-alone: muito menos
like-similar: como
little-amount: pouco
many: muitos
million: milhão
more: mais
most: o mais
much: muito
my: meu
near: perto de
neither: nem
next-to: ao lado de
nine: nove
no: não
no-matter: não importa
no-sooner: mal
nobody: ninguém
none: nenhum
nor: nem
not: não
nothing: nada
oclock: horas
of: de
on: em
on-condition-that: com a condição de
one: um
one-general: as pessoas
only: só
or: ou
other: outro
otherwise: senão
our: nosso
out: para fora
outside-of: fora de
over: sobre
owing-to: devido a
own: próprio
please: por favor
plenty: bastante
provided-that: contanto que
self: mesmo
several: vários
she: ela
since: desde
six: seis
so: por isso
so-degree: tão
so-that: para que
some: algum
someone: alguém
something: algo
sorry: desculpe
such: tal
ten: dez
than: do que
thank-you: obrigado
that: aquele
that-clause: que
their: deles
then: então
they: eles
thirty: trinta
this: este
three: três
through: através de
throughout: durante todo
thus: assim
to: para
too: demais
toward: em direção a
twelve: doze
twenty: vinte
two: dois
under: embaixo de
unless: a menos que
until: até
up: para cima
very: muito
we: nós
what: o que
whatever: o que quer que
when: quando
when-link: quando
where: onde
where-from: de onde
where-link: onde
where-to: para onde
whereas: ao passo que
wherever: onde quer que
whether: se
which: qual
whichever: seja qual for
while: enquanto
who: quem
whoever: quem quer que
whose: de quem
whose-link: cujo
why: por que
with: com
with-all-due-respect: com todo o respeito
with-regard-to: a respeito de
within: dentro de
without: sem
yes: sim
you: você
you-plural: vocês
your: seu
abhor: abominar
accept: aceitar
accrue: incidir
act: agir
add: acrescentar
adhere: observar
admire: admirar
admit: admitir
adore: adorar
affect: afetar
afford: bancar
agree-consent: concordar
alleviate: aliviar
allot: destinar
analyze: analisar
announce: anunciar
answer: responder
apologize: pedir desculpas
appear: aparecer
appreciate: apreciar
argue: discutir
arise: surgir
arrest: prender
arrive: chegar
ask: perguntar
ask-for: pedir
ask-request: pedir
attack: atacar
attend: comparecer
attract: atrair
automate: automatizar
avoid: evitar
babysit: ficar de babá
bake: assar
bark: latir
be: ser
become: tornar-se
beg: implorar
begin: começar
believe: acreditar
belong: pertencer
bequeath: legar
blame: culpar
blow: soprar
boil: ferver
book-verb: reservar
borrow: pegar emprestado
break-down: pifar
break-intransitive: quebrar
bring: trazer
brood: remoer
build: construir
burn: queimar
burn-intransitive: queimar
buy: comprar
call: ligar
call-name: chamar
calm-verb: acalmar
can: poder
cancel: cancelar
carry: carregar
catch: apanhar
catch-fire: pegar fogo
catch-transport: pegar
cause: causar
celebrate: comemorar
change: mudar
change-intransitive: mudar
change-mind: mudar de ideia
charge-battery: carregar
cheat-swindle: enganar
check: verificar
chew: mastigar
choose: escolher
chop: picar
clap: aplaudir
clean-verb: limpar
clear-disperse: dissipar-se
climb: subir
close: fechar
clutch: apertar
collaborate: colaborar
collect: colecionar
collide: colidir
come: vir
commute: ir e voltar do trabalho
compare: comparar
complain: reclamar
complicate: complicar
comply: cumprir
concede: reconhecer
concentrate: concentrar-se
conclude: concluir
condone: compactuar
confess: confessar
confide: desabafar
confirm: confirmar
confuse-mix-up: confundir
consider: cogitar
consider-regard: considerar
consult: consultar
contain: conter
continue: continuar
cook: cozinhar
cooperate: cooperar
cost: custar
cough: tossir
crawl: rastejar
create: criar
creep: esgueirar-se
criticize: criticar
cross: atravessar
cry: chorar
cut: cortar
damage-verb: danificar
dance: dançar
daydream: devanear
deceive: enganar
decide: decidir
decline: recusar
decorate: decorar
deliver: entregar
demand: exigir
demolish: demolir
depend: depender
deprive: privar
descend: descer
describe: descrever
design-verb: projetar
destroy: destruir
die: morrer
diminish: diminuir
dine: jantar
disappear: desaparecer
discover: descobrir
discuss: discutir
disperse: dispersar-se
do: fazer
donate: doar
draw: desenhar
drink: beber
drive: dirigir
drown: afogar-se
dye: tingir
eat: comer
ebb: baixar
echo-verb: ecoar
edit: editar
emulate: espelhar-se
end-verb: terminar
enter: entrar
estimate: estimar
evoke: evocar
exaggerate: exagerar
examine: examinar
excuse-verb: justificar
exist: haver
exit: sair
expect: esperar
expire: vencer
explain: explicar
express: expressar
fabricate: inventar
fail: falhar
fail-to: deixar de
fall: cair
fall-asleep: adormecer
fear-verb: temer
feed: alimentar
feel: sentir
feign: fingir
fight: lutar
finance-verb: financiar
find: encontrar
finish: terminar
finish-rank: classificar-se
fish-verb: pescar
fit: servir
fix: consertar
flatter: bajular
flicker: tremular
flourish: florescer
fluctuate: oscilar
fly: voar
follow: seguir
follow-advice: seguir
follow-logically: decorrer
forfeit: perder
forget: esquecer
forgive: perdoar
formulate: formular
frown: franzir a testa
fry: fritar
fulfill: cumprir
gasp: perder o fôlego
gather: reunir-se
gaze: contemplar
get: conseguir
giggle: dar uma risadinha
give: dar
gnaw: roer
go: ir
go-out: sair
go-shopping: fazer compras
grab: agarrar
grow: crescer
grow-up: crescer
grumble: resmungar
haggle: pechinchar
hand-out: distribuir
hand-verb: entregar
hang: pendurar
happen: acontecer
harm-verb: prejudicar
hate: detestar
have: ter
hear: ouvir
help: ajudar
herald: prenunciar
hesitate: hesitar
hinder: dificultar
hire: contratar
hit: bater
hold: segurar
hold-event: realizar
honk: buzinar
huddle: amontoar-se
hug: abraçar
hunt: caçar
hurt-injure: machucar
identify: identificar
ignore: ignorar
include: incluir
influence-verb: influenciar
inherit: herdar
insist: insistir
inspire: inspirar
interrupt: interromper
interview-verb: entrevistar
invite: convidar
iron-verb: passar a ferro
itch: coçar
keep: guardar
keep-store: guardar
kiss: beijar
knit: tricotar
know: saber
know-person: conhecer
lack: faltar
lament: lamentar
land-verb: pousar
last-verb: durar
laugh: rir
lead-to: levar a
learn: aprender
leave: sair
leave-behind: deixar
leave-in-state: deixar
lend: emprestar
let: deixar
lie: estar deitado
like: gostar
listen: escutar
live: morar
lock: trancar
look: olhar
look-for: procurar
look-seem: parecer
lose: perder
lose-game: perder
love: amar
maintain: conservar
make: fazer
manage: conseguir
march-verb: marchar
may: poder
may-allowed: poder
mean: significar
measure: medir
mediate: mediar
meet: encontrar
meet-satisfy: atender
melt: derreter
mention: mencionar
misplace: extraviar
miss: perder
miss-event: perder
misunderstand: entender mal
move: mexer-se
multiply: multiplicar-se
must: ter que
must-deduction: dever
need: precisar
neglect: descuidar
nod: fazer que sim
notice: notar
obey: obedecer
offend: ofender
offer: oferecer
open: abrir
order: pedir
outweigh: superar
overestimate: superestimar
oversee: supervisionar
own-verb: possuir
pack: fazer as malas
paint: pintar
pass: passar
pass-exam: passar
pay: pagar
peel: descascar
perch: empoleirar-se
pin-verb: prender
plan-verb: planejar
play: jogar
play-music: tocar
plummet: despencar
plunge: mergulhar
portray: retratar
postpone: adiar
pounce: dar o bote
pound-beat: palpitar
practice-verb: praticar
praise: elogiar
prefer: preferir
prepare: preparar
press: apertar
print: imprimir
prolong: prorrogar
promise: prometer
pronounce: pronunciar
protect: proteger
prove: provar
provoke: provocar
publish: publicar
pull: puxar
push: empurrar
put: colocar
rain-verb: chover
raise: levantar
raise-question: levantar
reach: chegar
read: ler
realize: perceber
reassure: tranquilizar
rebuild: reconstruir
rebuke: repreender
receive: receber
recognize: reconhecer
recommend: recomendar
reduce: reduzir
refund-verb: reembolsar
refuse: recusar
register: inscrever-se
regret: lamentar
reject: rejeitar
relax: relaxar
rely: depender
remain: permanecer
remember: lembrar
reminisce: relembrar
remove: remover
renew: renovar
renovate: reformar
rent-verb: alugar
repair: consertar
repay: quitar
reply: responder
report-verb: noticiar
require: exigir
rescue: resgatar
resent: ressentir-se
resign: pedir demissão
respect-verb: respeitar
respond: reagir
return: voltar
revise: rever
ring-verb: tocar
rise: subir
rub: esfregar
ruin: estragar
rumble: roncar
run: correr
run-away: fugir
rush-in: entrar correndo
rustle: farfalhar
sacrifice-verb: sacrificar
sail: navegar
save: salvar
save-economize: poupar
save-money: economizar
say: dizer
scrutinize: esmiuçar
search: procurar
search-through: revirar
see: ver
seem: parecer
sell: vender
send: enviar
serve: servir
set-clock: acertar
share: compartilhar
shave: barbear-se
shimmer: cintilar
should: dever
shout: gritar
show: mostrar
shrink: encolher
sigh: suspirar
sign: assinar
sing: cantar
singe: chamuscar
sink-verb: afundar
sit: estar sentado
sit-down: sentar-se
skew: distorcer
sleep: dormir
smell: cheirar
smile: sorrir
snore: roncar
solve: resolver
sound-verb: soar
speak: falar
speculate: especular
spend: gastar
spend-time: passar
sprout: germinar
squander: esbanjar
stand: ficar em pé
stand-up: levantar-se
stare: olhar fixamente
start: começar
stay: ficar
steal: roubar
step-verb: pisar
stipulate: estipular
stir: mexer
stop: parar
stop-doing: parar de
study: estudar
submit: entregar
subsidize: subsidiar
substantiate: corroborar
succeed: dar certo
succumb: sucumbir
suffer: sofrer
suffice: bastar
suggest: sugerir
support: apoiar
survive: sobreviver
suspect: suspeitar
swap: trocar
sweep: varrer
swim: nadar
take: pegar
take-medicine: tomar
take-out: tirar
take-part: participar
take-somewhere: levar
take-time: demorar
take-transport: pegar
talk: conversar
taste-verb: provar
teach: ensinar
teem: fervilhar
tell: dizer
tell-instruct: mandar
tend: tender
test-verb: testar
thank: agradecer
think: pensar
throw: atirar
tidy-verb: arrumar
tie: amarrar
touch: tocar
translate: traduzir
travel: viajar
treat-medically: tratar
trust: confiar
try: tentar
try-on: experimentar
turn: virar
turn-back: dar meia-volta
turn-off: desligar
turn-out: revelar-se
underestimate: subestimar
understand: entender
unpack: desfazer a mala
unplug: tirar da tomada
unravel: desvendar
update: atualizar
use: usar
value-verb: valorizar
vanish: sumir
vindicate: dar razão
visit: visitar
wait: esperar
wake-up: acordar
walk: andar
want: querer
warn: avisar
wash: lavar
waste: desperdiçar
watch: assistir
weaken: enfraquecer
wear: usar
whisper: sussurrar
win: ganhar
wish: desejar
withdraw: desistir
wonder: perguntar-se
work: trabalhar
work-function: funcionar
worry: preocupar-se
worry-someone: preocupar
write: escrever
yawn: bocejar
ability: a capacidade
accident: o acidente
accountant: o contador
accuracy: a exatidão
address: o endereço
admirer: o admirador
advantage: a vantagem
advertising: a publicidade
advice: o conselho
afternoon: a tarde
agility: a agilidade
agreement: o acordo
airline: a companhia aérea
airport: o aeroporto
alarm-clock: o despertador
amateur: o amador
amazement: o espanto
amount: a quantidade
animal: o animal
ankle: o tornozelo
annex: o anexo
anniversary: o aniversário
anonymity: o anonimato
answer-noun: a resposta
anthology: a antologia
anthropology: a antropologia
apartment: o apartamento
apology: o pedido de desculpas
applause: os aplausos
apple: a maçã
appliance: o eletrodoméstico
applicant: o candidato
application: a inscrição
appointment: a consulta
apprentice: o aprendiz
apprenticeship: o aprendizado
april: abril
aptitude: a aptidão
architect: o arquiteto
architecture: a arquitetura
area: a área
argument-quarrel: a discussão
armchair: a poltrona
army: o exército
article: o artigo
artifact: o artefato
artist: o artista
assistant: o assistente
attention: a atenção
audience: a plateia
authenticity: a autenticidade
author: o autor
back-body: as costas
backpack: a mochila
backup: o backup
bag: a bolsa
baker: o padeiro
bakery: a padaria
balcony: a sacada
bank: o banco
banker: o banqueiro
basement: o porão
basket: a cesta
bathroom: o banheiro
beach: a praia
beard: a barba
bed: a cama
bedroom: o quarto
bee: a abelha
beginner: o iniciante
beginning: o começo
behavior: o comportamento
bell: o sino
belongings: os pertences
bench: o banco
beneficiary: o beneficiário
bestseller: o best-seller
bicycle: a bicicleta
bill: a conta
biodiversity: a biodiversidade
biology: a biologia
birthday: o aniversário
blanket: o cobertor
blister: a bolha
boat: o barco
body: o corpo
bone: o osso
book: o livro
booking: a reserva
border: a fronteira
boss: o chefe
bottle: a garrafa
bottom: o fundo
bouquet: o buquê
bowl: a tigela
box: a caixa
bracelet: a pulseira
branch: o galho
bread: o pão
breakfast: o café da manhã
brevity: a concisão
bribe: a propina
bridge: a ponte
brochure: o folheto
budget: o orçamento
building: o prédio
burglar: o ladrão
bus: o ônibus
butter: a manteiga
button: o botão
buyer: o comprador
cabbage: o repolho
cable: o cabo
cafe: a cafeteria
cake: o bolo
calamity: a calamidade
calculation: o cálculo
campaign: a campanha
candidate: o candidato
candle: a vela
canoe: a canoa
car: o carro
carpenter: o carpinteiro
carrot: a cenoura
case: o caso
castle: o castelo
cat: o gato
cave: a caverna
ceiling: o teto
celebrity: a celebridade
cellar: o porão
cello: o violoncelo
century: o século
chair: a cadeira
change-noun: a mudança
chapter: o capítulo
character-story: o personagem
cheese: o queijo
cherry: a cereja
chess: o xadrez
child: a criança
chimney: a chaminé
chocolate: o chocolate
circle: o círculo
claim-noun: a afirmação
classroom: a sala de aula
client: o cliente
climate: o clima
clinic: a clínica
clock: o relógio
closet: o armário
closing-time: a hora de fechar
coal: o carvão
coast: o litoral
coat: o casaco
coffee: o café
cold-noun: o frio
collaboration: a colaboração
collapse-noun: o colapso
colleague: o colega
collection: a coleção
color: a cor
commodity: a mercadoria
communication: a comunicação
community: a comunidade
companionship: a companhia
company: a empresa
compensation: a indenização
competition: o concurso
complaint: a reclamação
concern: a preocupação
concert: o show
conductor: o regente
conference: a conferência
conference-room: a sala de reuniões
confidence: a autoconfiança
conjecture: a conjectura
consternation: a consternação
constraint: a restrição
consultation: a consulta
contest: o concurso
contract: o contrato
contractor: o empreiteiro
cook-noun: o cozinheiro
cookie: o biscoito
cooking: a culinária
copy: a cópia
copy-imitation: a réplica
corner: a esquina
corporation: a corporação
correlation: a correlação
cost-noun: o custo
cottage: o chalé
counsel: o conselho
country: o país
countryside: o campo
course-direction: o rumo
criterion: o critério
critic: o crítico
criticism: a crítica
crowd: a multidão
crumb: a migalha
cup: a xícara
curator: o curador
current-water: a correnteza
curtain: a cortina
customer: o cliente
cyclist: o ciclista
damage: o dano
data: os dados
date: a data
daughter: a filha
dawn: o amanhecer
day: o dia
daytime: o dia
debt: a dívida
decade: a década
deceit: a falsidade
decision: a decisão
degree: o grau
delay: o atraso
delivery: a entrega
demolition: a demolição
dentist: o dentista
deposit: o sinal
derision: o escárnio
desert: o deserto
design: o design
desire: o desejo
desk: a escrivaninha
dessert: a sobremesa
diagram: o diagrama
difference: a diferença
dinner: o jantar
diploma: o diploma
director: o diretor
discount: o desconto
discovery: a descoberta
dishes: a louça
dismay: o desespero
dispute: o litígio
doctor: o médico
document: o documento
dog: o cachorro
doll: a boneca
door: a porta
doubt-noun: a dúvida
draft: o rascunho
drawback: a desvantagem
drawing: o desenho
dress: o vestido
driver: o motorista
drought: a seca
drudgery: a labuta
duty: o dever
eagle: a águia
ear: a orelha
economy: a economia
editor: o editor
egg: o ovo
electricity: a eletricidade
elephant: o elefante
elevator: o elevador
embassy: a embaixada
employee: o funcionário
employer: o empregador
end: o fim
ending: o final
energy: a energia
engine: o motor
engineer: o engenheiro
english: o inglês
entrance: a entrada
envelope: o envelope
environment: o meio ambiente
equipment: o equipamento
evening: a noite
evidence: a evidência
exam: a prova
exhibition: a exposição
experience: a experiência
experiment: o experimento
expert: o especialista
explanation: a explicação
explosion: a explosão
extent: a medida
extinction: a extinção
eye: o olho
fabric: o tecido
face: o rosto
fact: o fato
factory: a fábrica
fame: a fama
family: a família
farm: a fazenda
father: o pai
fatigue: a fadiga
fear: o medo
fence: a cerca
ferry: a balsa
festival: o festival
fever: a febre
field: o campo
figure-number: o número
figure-person: o vulto
final-match: a final
finger: o dedo
fire-blaze: o incêndio
firefighter: o bombeiro
fireplace: a lareira
fish: o peixe
flattery: a bajulação
flavor: o sabor
flaw: o defeito
flight: o voo
flood: a enchente
flower: a flor
flute: a flauta
fog: a neblina
food: a comida
food-additive: o aditivo alimentar
foot: o pé
forecast: a previsão
fossil: o fóssil
fountain: o chafariz
friday: a sexta-feira
fridge: a geladeira
friend: o amigo
friendship: a amizade
fruit: a fruta
frustration: a frustração
frying-pan: a frigideira
furniture: os móveis
future: o futuro
gale: o vendaval
gallery: a galeria
garage: a garagem
garden: o jardim
gardener: o jardineiro
garlic: o alho
gate: o portão
gem: a joia
genius: o gênio
gift: o presente
glasses: os óculos
glove: a luva
goalkeeper: o goleiro
goods: a mercadoria
goose: o ganso
gourmet: o gourmet
graduation: a formatura
grass: a grama
grievance: a queixa
guest: o convidado
guidebook: o guia de viagem
guitar: o violão
gym: a academia
habit: o hábito
hand: a mão
happiness: a felicidade
harbor: o porto
hat: o chapéu
head: a cabeça
headline: a manchete
heart: o coração
heating: o aquecimento
hedge: a cerca viva
helicopter: o helicóptero
helmet: o capacete
help-noun: a ajuda
hero: o protagonista
hero-brave: o herói
heroine: a heroína
highway: a rodovia
hill: o morro
holiday: o feriado
home: a casa
honey: o mel
hospital: o hospital
hostel: o albergue
hotel: o hotel
hour: a hora
house: a casa
hunger: a fome
husband: o marido
hypothesis: a hipótese
ice: o gelo
ice-cream: o sorvete
idea: a ideia
idiosyncrasy: a idiossincrasia
illness: a doença
income: a renda
infection: a infecção
ingredient: o ingrediente
inheritance: a herança
injustice: a injustiça
insect: o inseto
inside: o interior
inspection: a inspeção
instrument: o instrumento
insurance: o seguro
intention: a intenção
interest-money: os juros
intermediary: o intermediário
intuition: a intuição
investigation: a investigação
investor: o investidor
invoice: a fatura
iron: o ferro
island: a ilha
itinerary: o roteiro
jacket: o paletó
jam: a geleia
jargon: o jargão
jazz: o jazz
job: o emprego
job-interview: a entrevista
journalism: o jornalismo
journalist: o jornalista
journey: a jornada
joy: a alegria
judge-contest: o jurado
judgment: o discernimento
juice: o suco
key: a chave
kind: o tipo
kitchen: a cozinha
kitten: o gatinho
knack: o jeito
knife: a faca
laboratory: o laboratório
lack-noun: a falta
ladder: a escada
lake: o lago
landlady: a proprietária
landlord: o proprietário
language: a língua
lap: o colo
laptop: o notebook
lawyer: o advogado
leak-noun: o vazamento
lease: o contrato de aluguel
lecture: a palestra
lesson: a aula
letter: a carta
lettuce: a alface
library: a biblioteca
life: a vida
light: a luz
light-lamp: a luz
lighting: a iluminação
likelihood: a probabilidade
list: a lista
loan: o empréstimo
logo: o logotipo
loss: a perda
luck: a sorte
luggage: a bagagem
malfunction: a falha
malice: a maldade
man: o homem
manager: o gerente
manufacturer: o fabricante
manuscript: o manuscrito
map: o mapa
marathon: a maratona
mark: a marca
market: o mercado
marriage: o casamento
masterpiece: a obra-prima
material: o material
matter: a questão
meadow: o prado
meal: a refeição
meaning: o significado
meat: a carne
mechanic: o mecânico
mechanism: o mecanismo
medal: a medalha
medication: o medicamento
medicine: o remédio
meeting: a reunião
melody: a melodia
memory: a memória
memory-recollection: a lembrança
menu: o cardápio
merger: a fusão
merit: o mérito
message: a mensagem
method: o método
methodology: a metodologia
microscope: o microscópio
middle: o meio
midnight: a meia-noite
milk: o leite
mill: o moinho
millionaire: o milionário
mind: a mente
minute: o minuto
mirror: o espelho
mistake: o erro
misunderstanding: o mal-entendido
mixture: a mistura
model-original: o modelo
moment: o momento
monday: a segunda-feira
money: o dinheiro
month: o mês
moonlight: o luar
morning: a manhã
mother: a mãe
motorcycle: a moto
mountain: a montanha
mountaineer: o alpinista
mouse: o rato
mouth: a boca
movie: o filme
museum: o museu
mushroom: o cogumelo
music: a música
musical-instrument: o instrumento musical
mystery: o mistério
name: o nome
nap: o cochilo
necessity: a necessidade
necklace: o colar
neighbor: o vizinho
neighborhood: o bairro
news: a notícia
newspaper: o jornal
night: a noite
noise: o barulho
noon: o meio-dia
north: o norte
nose: o nariz
nostalgia: a saudade
note: o bilhete
novel: o romance
number: o número
nurse: o enfermeiro
object: o objeto
obligation: a obrigação
ocean: o oceano
offer-noun: a oferta
office: o escritório
old-age: a velhice
older-brother: o irmão mais velho
olive: a azeitona
onion: a cebola
opinion: a opinião
optimist: o otimista
option: a opção
orchard: o pomar
orchestra: a orquestra
origin: a origem
outcome: o resultado
outset: o início
outside: o lado de fora
owl: a coruja
package: a encomenda
page: a página
pain: a dor
painting: o quadro
pan: a frigideira
pancake: a panqueca
panorama: o panorama
parasite: o parasita
parent: os pais
park: o parque
parrot: o papagaio
part: a parte
participant: o participante
party: a festa
party-contract: a parte
passenger: o passageiro
passport: o passaporte
past-noun: o passado
pasta: o macarrão
path: a trilha
patience: a paciência
patient: o paciente
payment: o pagamento
peach: o pêssego
peanut: o amendoim
pear: a pera
peasant: o camponês
pedestrian: o pedestre
pencil: o lápis
peninsula: a península
pension: a aposentadoria
people: as pessoas
person: a pessoa
pessimist: o pessimista
pharmacy: a farmácia
philanthropist: o filantropo
phone: o telefone
photo: a foto
piano: o piano
picnic: o piquenique
pie: a torta
piece: o pedaço
pigeon: o pombo
pill: o comprimido
pine-tree: o pinheiro
pineapple: o abacaxi
pizza: a pizza
place: o lugar
plan: o plano
plane: o avião
planet: o planeta
plant: a planta
plastic: o plástico
plate: o prato
platform: a plataforma
plumber: o encanador
plumbing: o encanamento
population: a população
porch: a varanda
portrait: o retrato
possibility: a possibilidade
postcard: o cartão-postal
posterity: a posteridade
pot: a panela
potato: a batata
precision: a precisão
preconception: o preconceito
predecessor: o antecessor
presentation: a apresentação
price: o preço
printer: a impressora
prize: o prêmio
problem: o problema
procedure: o procedimento
profession: a profissão
professional-noun: o profissional
professor: o professor
profit: o lucro
profitability: a rentabilidade
progress: o progresso
project: o projeto
proof: a prova
proposal: a proposta
proposition: a proposta
publisher: a editora
pumpkin: a abóbora
puppy: o cachorrinho
purpose: a finalidade
qualm: o receio
queen: a rainha
question: a pergunta
radiator: o radiador
rain: a chuva
rainbow: o arco-íris
raincoat: a capa de chuva
reader: o leitor
reason: o motivo
reassurance: a segurança
receipt: o recibo
recipe: a receita
recluse: o recluso
reconciliation: a reconciliação
refrigerator: a geladeira
refund: o reembolso
region: a região
remark: o comentário
remorse: o remorso
removal: a remoção
rent-noun: o aluguel
repair-noun: o reparo
report: o relatório
reproach: a censura
requirement: a exigência
research: a pesquisa
researcher: o pesquisador
resemblance: a semelhança
reservation: a reserva
resident: o morador
resilience: a resiliência
resource: o recurso
restaurant: o restaurante
restoration: a restauração
restroom: o banheiro
result: o resultado
rice: o arroz
rift: o rompimento
right-entitlement: o direito
ring: o anel
risk: o risco
river: o rio
road: a estrada
rock: a pedra
room: o quarto
roommate: o colega de quarto
route: o trajeto
routine: a rotina
rug: o tapete
rule: a regra
rumor: o boato
runner: o corredor
sacrifice: o sacrifício
safety: a segurança
sailor: o marinheiro
salad: a salada
salary: o salário
sale: a venda
salt: o sal
sample: a amostra
sandal: a sandália
sandwich: o sanduíche
sarcasm: o sarcasmo
saturday: o sábado
sauce: o molho
savings: as economias
scarf: o cachecol
schedule: o horário
scholarship: a bolsa de estudos
school: a escola
science: a ciência
scientist: o cientista
scooter: a scooter
screenplay: o roteiro
seat: o assento
second-time: o segundo
seed: a semente
seedling: a muda
seller: o vendedor
seminar: o seminário
sequel: a continuação
service-transport: o serviço
setback: o contratempo
shame: a vergonha
share-stock: a ação
shelf: a prateleira
shift: o turno
ship: o navio
shirt: a camisa
shoe: o sapato
shoelace: o cadarço
shower: o chuveiro
side: o lado
side-effect: o efeito colateral
silence: o silêncio
silhouette: a silhueta
simplicity: a simplicidade
situation: a situação
sketch: o esboço
sketchbook: o caderno de desenho
sleep-noun: o sono
slice: a fatia
smell-noun: o cheiro
smile-noun: o sorriso
snail: o caracol
snowstorm: a nevasca
soap: o sabão
soccer: o futebol
sofa: o sofá
soil: o solo
solitude: a solidão
solution: a solução
son: o filho
song: a canção
sorrow: a tristeza
soul: a alma
soup: a sopa
south: o sul
souvenir: a lembrancinha
species: a espécie
specimen: o espécime
speech: o discurso
spelling: a ortografia
spice: o tempero
spider: a aranha
spontaneity: a espontaneidade
spoon: a colher
spoonful: a colherada
spring: a primavera
stain: a mancha
staircase: a escada
stairs: a escada
stamina: a resistência
star: a estrela
state: o estado
station: a estação
steel: o aço
stew: o ensopado
stomachache: a dor de estômago
store: a loja
storm: a tempestade
story: a história
stove: o fogão
stranger: o desconhecido
street: a rua
strength: a força
stress: o estresse
strong-point: o ponto forte
student: o estudante
studio: o estúdio
study-noun: o estudo
subordinate: o subordinado
subsidy: o subsídio
subtitle: a legenda
suburb: o subúrbio
success: o sucesso
sugar: o açúcar
suit: o terno
suitcase: a mala
summer: o verão
summit: o cume
sunday: o domingo
sunrise: o nascer do sol
sunset: o pôr do sol
supplier: o fornecedor
suspension: a suspensão
sweater: o suéter
synopsis: a sinopse
table: a mesa
tactic: a tática
talent: o talento
task: a tarefa
taxi: o táxi
tea: o chá
teacher: o professor
tear: a lágrima
technical-drawing: o desenho técnico
telescope: o telescópio
temptation: a tentação
tenacity: a tenacidade
tenant: o locatário
tennis: o tênis
terms: as condições
terrace: o terraço
terrain: o terreno
theater: o teatro
theory: a teoria
thermometer: o termômetro
thesis: a monografia
thief: o ladrão
thing: a coisa
thirst: a sede
ticket: a passagem
tide: a maré
time: o tempo
time-occasion: a vez
times-period: os tempos
timidity: a timidez
tomato: o tomate
tone: o tom
top: o topo
tourist: o turista
towel: a toalha
town: a cidade
traffic: o trânsito
traffic-light: o semáforo
train: o trem
tram: o bonde
traveler: o viajante
tree: a árvore
trifle: a ninharia
trip: a viagem
truck: o caminhão
trust-noun: a confiança
truth: a verdade
tuesday: a terça-feira
tulip: a tulipa
tunnel: o túnel
umbrella: o guarda-chuva
university: a universidade
use-benefit: a utilidade
vaccine: a vacina
valley: o vale
value: o valor
van: a van
vase: o vaso
vegetable: o legume
vegetation: a vegetação
ventilation: a ventilação
verge: a beira
vicinity: as redondezas
village: o vilarejo
villager: o morador do vilarejo
vinegar: o vinagre
violet: a violeta
violin: o violino
virtuoso: o virtuose
visa: o visto
visit-noun: a visita
visitor: o visitante
voice: a voz
volcano: o vulcão
volunteer: o voluntário
wage: o salário
wait-noun: a espera
waiter: o garçom
walk-noun: a caminhada
wallet: a carteira
warning: o aviso
washing-machine: a máquina de lavar
watch-noun: o relógio
water: a água
waterfall: a cachoeira
waterfront: a orla
wave: a onda
way: a maneira
way-route: o caminho
website: o site
wedding: o casamento
wedding-dress: o vestido de noiva
weed: a erva daninha
week: a semana
whale: a baleia
wheat: o trigo
wife: a esposa
wildflower: a flor silvestre
wind: o vento
window: a janela
winner: o vencedor
winter: o inverno
woman: a mulher
wood: a madeira
word: a palavra
work-noun: o trabalho
worker: o trabalhador
workshop: a oficina
world: o mundo
wound: a ferida
wrist: o pulso
writer: o escritor
yacht: o iate
year: o ano
yoga: a ioga
younger-sister: a irmã mais nova
youth: a juventude
zoology: a zoologia
able: capaz
absurd: absurdo
accustomed: acostumado
additional: adicional
affordable: acessível
afraid: com medo
aghast: estarrecido
allergic: alérgico
alone: sozinho
ancient: antigo
annual: anual
antique: antigo
apprehensive: apreensivo
arduous: árduo
asleep: dormindo
astonished: atônito
austere: austero
averse: avesso
bad: ruim
beautiful: lindo
big: grande
black: preto
blue: azul
brave: corajoso
bright: iluminado
brown: marrom
bureaucratic: burocrático
busy: ocupado
callous: desumano
candid: franco
certain: certo
cheap: barato
chilly: frio
clean: limpo
clear: claro
close-adj: próximo
closed: fechado
coastal: litorâneo
cognitive: cognitivo
cold: frio
comfortable: confortável
conciliatory: conciliador
conscientious: consciencioso
contemporary: contemporâneo
contractual: contratual
convenient: conveniente
convinced: convencido
correct: correto
counterproductive: contraproducente
cozy: aconchegante
credible: confiável
crowded: lotado
curious: curioso
cynical: cínico
daily: diário
dangerous: perigoso
daunting: assustador
dear: querido
delicious: delicioso
delighted: encantado
demanding: exigente
dense: denso
derelict: abandonado
detailed: detalhado
detrimental: prejudicial
different: diferente
difficult: difícil
disparaging: depreciativo
distant: distante
dry: seco
durable: durável
easy: fácil
eccentric: excêntrico
elaborate: elaborado
elated: eufórico
elderly: idoso
elegant: elegante
embarrassed: envergonhado
eminent: eminente
empty: vazio
energetic: ativo
enormous: enorme
entitled: com direito
ephemeral: efêmero
ethical: ético
exhausted: exausto
exhausting: cansativo
expensive: caro
experienced: experiente
extra: extra
fake: falso
familiar: familiar
famous: famoso
fascinating: fascinante
faulty: defeituoso
favorite: favorito
ferocious: feroz
financial: financeiro
fine-acceptable: aceitável
first: primeiro
fixed: fixo
flexible: flexível
forgetful: esquecido
forlorn: desolado
formal: formal
former-first: o primeiro
formidable: formidável
free-of-charge: grátis
fresh: fresco
fried: frito
full: cheio
furious: furioso
future-adj: futuro
generous: generoso
gentle: suave
genuine: verdadeiro
glad: contente
gloomy: desanimado
good: bom
great-degree: grande
green: verde
haphazard: desordenado
happy: feliz
harmless: inofensivo
haughty: altivo
heavy: pesado
heavy-intense: forte
helpful: útil
heroic: heroico
high: alto
horrible: horrível
hostile: hostil
hot: quente
huge: enorme
human: humano
hungry: com fome
icy: gelado
immense: imenso
impeccable: impecável
imperceptible: imperceptível
impossible: impossível
independent: independente
indignant: indignado
inexcusable: imperdoável
infallible: infalível
ingenious: engenhoso
inscrutable: indecifrável
insensitive: indelicado
insightful: perspicaz
ironic: irônico
isolated: isolado
knowledgeable: erudito
large: grande
last: último
last-previous: passado
lasting: duradouro
late: atrasado
latter: o último
lazy: preguiçoso
likely: provável
limitless: ilimitado
local: local
lonely: solitário
long: longo
lost: perdido
loud: alto
low: baixo
ludicrous: ridículo
lyrical: lírico
magnanimous: magnânimo
magnificent: magnífico
main: principal
married: casado
meager: escasso
medieval: medieval
melancholy: melancólico
meteorological: meteorológico
methodical: metódico
meticulous: minucioso
mild: leve
mistaken: enganado
modern: moderno
modest-small: modesto
monotonous: monótono
monthly: mensal
naive: ingênuo
narrow: estreito
near-adj: próximo
necessary: necessário
negligible: insignificante
new: novo
next: próximo
nice: bonito
noisy: barulhento
numb: dormente
obliged: obrigado
offended: ofendido
old: velho
only-adj: único
optimistic: otimista
opulent: suntuoso
orange-color: laranja
ornate: ornamentado
outmoded: antiquado
painstaking: meticuloso
paramount: primordial
perceptive: perspicaz
perfect: perfeito
phenomenal: fenomenal
plain: simples
plausible: plausível
pleasant: agradável
poisonous: venenoso
popular: popular
possible: possível
precious: precioso
prestigious: renomado
profound: profundo
prohibitive: proibitivo
prone: propenso
proud: orgulhoso
public: público
punctual: pontual
quiet: silencioso
rare: raro
raw: cru
ready: pronto
realistic: realista
reasonable: razoável
red: vermelho
refreshing: revigorante
regular: regular
reliable: confiável
relieved: aliviado
remarkable: notável
resounding: estrondoso
retired: aposentado
rickety: bambo
right-person: certo
rural: rural
safe: seguro
salty: salgado
same: mesmo
sarcastic: sarcástico
satisfied: satisfeito
scared: assustado
second: segundo
sedentary: sedentário
sensible: sensato
sentimental: sentimental
serious: sério
sharp: afiado
short: curto
sick: doente
small: pequeno
smooth: homogêneo
soft: macio
solar: solar
sole: único
solitary: solitário
spacious: espaçoso
spare: de reserva
special: especial
spicy: picante
spontaneous: espontâneo
steep: íngreme
still-motionless: parado
strange: estranho
stray: de rua
stressful: estressante
strict: rígido
stringent: rigoroso
structural: estrutural
stuffy: abafado
suburban: suburbano
superficial: superficial
superfluous: supérfluo
surprised: surpreso
tacit: tácito
tactful: delicado
talented: talentoso
tall: alto
technical: técnico
tedious: entediante
third: terceiro
thoughtful: atencioso
timid: tímido
tiny: minúsculo
tired: cansado
touched: comovido
tranquil: tranquilo
treacherous: traiçoeiro
true: verdadeiro
unable: incapaz
unaware: alheio
uncanny: assombroso
unemployed: desempregado
unequivocal: inequívoco
unexpected: inesperado
unlikely: improvável
unnerving: inquietante
unusual: incomum
upset: chateado
urban: urbano
urgent: urgente
useful: útil
useless: inútil
warm: quente
wary: desconfiado
wealthy: rico
well-paid: bem remunerado
white: branco
whole: inteiro
wild: selvagem
wise: sábio
wooden: de madeira
worth: digno
young: jovem
abroad: no exterior
admittedly: é verdade que
again: de novo
ahead: adiante
all-the-more: ainda mais
almost: quase
already: já
always: sempre
anyway: de qualquer forma
at-first: no início
at-least: pelo menos
at-that-time: na época
away: para longe
back: de volta
barely: mal
beforehand: com antecedência
bravely: corajosamente
by-mistake: por engano
calmly: com calma
carefully: com cuidado
clearly: claramente
completely: completamente
confidently: com confiança
constantly: sem parar
correctly: corretamente
desperately: desesperadamente
differently: de outro modo
diligently: diligentemente
earlier: antes
early: cedo
easily: facilmente
enormously: enormemente
entirely: totalmente
eventually: por fim
ever: alguma vez
everywhere: por toda parte
exactly: exatamente
far: longe
fiercely: ferozmente
finally: finalmente
first-adv: primeiro
first-time: pela primeira vez
fluently: fluentemente
for-free: de graça
formerly: outrora
frankly: sinceramente
generally: geralmente
generously: generosamente
gently: delicadamente
gladly: com prazer
happily: alegremente
hard-adv: com empenho
hardly: mal
hardly-ironic: não exatamente
heavily: forte
here: aqui
high-adv: alto
hysterically: histericamente
immediately: imediatamente
in-detail: em detalhes
in-person: pessoalmente
incidentally: aliás
indefinitely: por tempo indeterminado
inside-adv: lá dentro
instinctively: instintivamente
irrevocably: irrevogavelmente
just: agora mesmo
last-night: ontem à noite
late-adv: tarde
later: depois
legally: legalmente
long-ago: há muito tempo
long-time: muito tempo
loudly: alto
necessarily: necessariamente
nervously: nervosamente
never: nunca
nevertheless: ainda assim
normally: normalmente
notoriously: notoriamente
now: agora
of-course: claro
often: com frequência
on-reflection: pensando bem
on-time: no horário
once: uma vez
once-formerly: no passado
one-day: um dia
online: on-line
outdoors: ao ar livre
outside-adv: lá fora
overnight: em uma noite
patiently: pacientemente
perhaps: talvez
precisely: precisamente
probably: provavelmente
proudly: com orgulho
quickly: rapidamente
quietly: silenciosamente
quite-possibly: muito possivelmente
rarely: raramente
rather: bastante
really: realmente
reluctantly: a contragosto
respectively: respectivamente
right-direction: à direita
secretly: em segredo
seldom: raramente
significantly: significativamente
silently: em silêncio
simply: simplesmente
slightly: ligeiramente
slowly: devagar
smugly: com presunção
sometimes: às vezes
somewhat: um tanto
soon: logo
still: ainda
substantially: substancialmente
suddenly: de repente
sufficiently: suficientemente
surreptitiously: às escondidas
terribly: terrivelmente
there: lá
today: hoje
together: junto
tomorrow: amanhã
tonight: hoje à noite
twice: duas vezes
unfortunately: infelizmente
unusually: excepcionalmente
upstairs: no andar de cima
usually: geralmente
warmly: com carinho
well: bem
wholly: de todo
wistfully: melancolicamente
yesterday: ontem
yet: ainda
