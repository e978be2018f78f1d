mia: Mia
ms-novak: madame Novak
nina: Nina
sara: Sara
leo: Léo
mr-silva: monsieur Silva
omar: Omar
tom: Tom
cairo: Le Caire
canada: le Canada
india: l’Inde (f.)
paris: Paris
tokyo: Tokyo
a-few: quelques
a-little: un peu
about: au sujet de
about-to: sur le point de
across: à travers
after: après
against: contre
ago: il y a
all: tout
along: le long de
also: aussi
although: bien que
among: parmi
and: et
any: n’importe quel
anyone: qui que ce soit
anything: quoi que ce soit
anything-but: tout sauf
around: autour de
as: comme
as-if: comme si
as-long-as: du moment que
as-soon-as: dès que
at: à
because: parce que
because-of: à cause de
before: avant
behind: derrière
between: entre
both: les deux
but: mais
but-rather: mais plutôt
by: par
congratulations: félicitations
despite: malgré
down: vers le bas
during: pendant
each-other: l’un l’autre
eight: huit
either: soit
enough: assez
even: même
even-if: même si
every: chaque
everyone: tout le monde
everything: tout
excuse-me: excusez-moi
far-from: loin de
few: peu de
five: cinq
for: pour
for-duration: pendant
forty: quarante
four: quatre
from: de
he: il
her: son (à elle)
his: son (à lui)
how: comment
how-long: combien de temps
how-many: combien de
how-much: combien
however: cependant
i: je
if: si
in: dans
in-accordance-with: conformément à
in-case: au cas où
in-front: devant
in-terms-of: en termes de
in-view-of: compte tenu de
instead-of: au lieu de
into: dans
it: cela
its: son
judging-by: à en juger par
just-as: de même que
least: le moins
less: moins
let-alone: encore moins
like-similar: comme
little-amount: peu
many: beaucoup de
million: un million
more: plus
most: le plus
much: beaucoup
my: mon
near: près de
neither: ni
next-to: à côté de
nine: neuf
no: non
no-matter: peu importe
no-sooner: à peine
nobody: personne
none: aucun
nor: ni
not: ne… pas
nothing: rien
oclock: heures
of: de
on: sur
on-condition-that: à condition que
one: un
one-general: on
only: seulement
or: ou
other: autre
otherwise: sinon
our: notre
out: hors de
outside-of: à l’extérieur de
over: au-dessus de
owing-to: en raison de
own: propre
please: s’il vous plaît
plenty: plein de
provided-that: pourvu que
self: soi-même
several: plusieurs
she: elle
since: depuis
six: six
so: donc
so-degree: tellement
so-that: pour (que)
some: un peu de
someone: quelqu’un
something: quelque chose
sorry: désolé
such: tel
ten: dix
than: que
thank-you: merci
that: ce…-là
that-clause: que
their: leur
then: alors
they: ils
thirty: trente
this: ce
three: trois
through: à travers
throughout: tout au long de
thus: ainsi
to: à
too: trop
toward: vers
twelve: douze
twenty: vingt
two: deux
under: sous
unless: à moins que
until: jusqu’à
up: vers le haut
very: très
we: nous
what: quoi
whatever: quoi que
when: quand
when-link: quand
where: où
where-from: d’où
where-link: où
where-to: vers où
whereas: tandis que
wherever: où que
whether: si
which: quel
whichever: quel que soit
while: pendant que
who: qui
whoever: quiconque
whose: à qui
whose-link: dont
why: pourquoi
with: avec
with-all-due-respect: sauf votre respect
with-regard-to: au sujet de
within: dans un délai de
without: sans
yes: oui
you: tu, vous
you-plural: vous
your: ton, votre
abhor: exécrer
accept: accepter
accrue: s’accumuler
act: agir
add: ajouter
adhere: se conformer à
admire: admirer
admit: admettre
adore: adorer
affect: affecter
afford: avoir les moyens
agree-consent: accepter
alleviate: soulager
allot: allouer
analyze: analyser
announce: annoncer
answer: répondre
apologize: s’excuser
appear: apparaître
appreciate: apprécier
argue: se disputer
arise: survenir
arrest: arrêter
arrive: arriver
ask: demander
ask-for: demander
ask-request: demander
attack: attaquer
attend: assister à
attract: attirer
automate: automatiser
avoid: éviter
babysit: garder un enfant
bake: cuire au four
bark: aboyer
be: être
become: devenir
beg: supplier
begin: commencer
believe: croire
belong: appartenir
bequeath: léguer
blame: accuser
blow: souffler
boil: faire bouillir
book-verb: réserver
borrow: emprunter
break-down: tomber en panne
break-intransitive: se casser
bring: apporter
brood: ruminer
build: construire
burn: brûler
burn-intransitive: brûler
buy: acheter
call: appeler
call-name: qualifier
calm-verb: calmer
can: pouvoir
cancel: annuler
carry: porter
catch: attraper
catch-fire: prendre feu
catch-transport: attraper
cause: causer
celebrate: fêter
change: modifier
change-intransitive: changer
change-mind: changer d’avis
charge-battery: recharger
cheat-swindle: escroquer
check: vérifier
chew: mâchouiller
choose: choisir
chop: hacher
clap: applaudir
clean-verb: nettoyer
clear-disperse: se dissiper
climb: grimper
close: fermer
clutch: serrer
collaborate: collaborer
collect: collectionner
collide: se percuter
come: venir
commute: faire la navette
compare: comparer
complain: se plaindre
complicate: compliquer
comply: respecter
concede: concéder
concentrate: se concentrer
conclude: conclure
condone: cautionner
confess: avouer
confide: se confier
confirm: confirmer
confuse-mix-up: confondre
consider: envisager
consider-regard: considérer
consult: consulter
contain: contenir
continue: continuer
cook: cuisiner
cooperate: coopérer
cost: coûter
cough: tousser
crawl: ramper
create: créer
creep: avancer à pas de loup
criticize: critiquer
cross: traverser
cry: pleurer
cut: couper
damage-verb: endommager
dance: danser
daydream: rêvasser
deceive: tromper
decide: décider
decline: décliner
decorate: décorer
deliver: livrer
demand: exiger
demolish: démolir
depend: dépendre
deprive: priver
descend: descendre
describe: décrire
design-verb: concevoir
destroy: détruire
die: mourir
diminish: diminuer
dine: dîner
disappear: disparaître
discover: découvrir
discuss: discuter
disperse: se disperser
do: faire
donate: faire don
draw: dessiner
drink: boire
drive: conduire
drown: se noyer
dye: teindre
eat: manger
ebb: refluer
echo-verb: résonner
edit: éditer
emulate: imiter
end-verb: se terminer
enter: entrer
estimate: estimer
evoke: évoquer
exaggerate: exagérer
examine: examiner
excuse-verb: excuser
exist: y avoir
exit: sortir
expect: s’attendre à
expire: expirer
explain: expliquer
express: exprimer
fabricate: inventer
fail: échouer
fail-to: omettre de
fall: tomber
fall-asleep: s’endormir
fear-verb: craindre
feed: nourrir
feel: se sentir
feign: feindre
fight: lutter
finance-verb: financer
find: trouver
finish: terminer
finish-rank: se classer
fish-verb: pêcher
fit: convenir
fix: réparer
flatter: flatter
flicker: vaciller
flourish: s’épanouir
fluctuate: fluctuer
fly: voler
follow: suivre
follow-advice: suivre
follow-logically: s’ensuivre
forfeit: perdre
forget: oublier
forgive: pardonner
formulate: formuler
frown: froncer les sourcils
fry: faire frire
fulfill: remplir
gasp: avoir le souffle coupé
gather: se rassembler
gaze: contempler
get: obtenir
giggle: pouffer
give: donner
gnaw: ronger
go: aller
go-out: sortir
go-shopping: faire les magasins
grab: saisir
grow: croître
grow-up: grandir
grumble: râler
haggle: marchander
hand-out: distribuer
hand-verb: remettre
hang: pendre
happen: se passer
harm-verb: nuire
hate: détester
have: avoir
hear: entendre
help: aider
herald: annoncer
hesitate: hésiter
hinder: entraver
hire: embaucher
hit: frapper
hold: tenir
hold-event: organiser
honk: klaxonner
huddle: se blottir
hug: serrer dans ses bras
hunt: chasser
hurt-injure: blesser
identify: identifier
ignore: ignorer
include: inclure
influence-verb: influencer
inherit: hériter
insist: insister
inspire: inspirer
interrupt: interrompre
interview-verb: interviewer
invite: inviter
iron-verb: repasser
itch: démanger
keep: garder
keep-store: ranger
kiss: embrasser
knit: tricoter
know: savoir
know-person: connaître
lack: manquer
lament: déplorer
land-verb: atterrir
last-verb: durer
laugh: rire
lead-to: aboutir à
learn: apprendre
leave: partir
leave-behind: laisser
leave-in-state: laisser
lend: prêter
let: laisser
lie: être étendu
like: aimer
listen: écouter
live: vivre
lock: fermer à clé
look: regarder
look-for: chercher
look-seem: avoir l’air
lose: perdre
lose-game: perdre
love: aimer
maintain: entretenir
make: faire
manage: parvenir
march-verb: marcher au pas
may: pouvoir
may-allowed: pouvoir
mean: signifier
measure: mesurer
mediate: servir de médiateur
meet: rencontrer
meet-satisfy: satisfaire
melt: fondre
mention: mentionner
misplace: égarer
miss: rater
miss-event: manquer
misunderstand: mal comprendre
move: bouger
multiply: se multiplier
must: devoir
must-deduction: devoir
need: avoir besoin
neglect: négliger
nod: hocher la tête
notice: remarquer
obey: obéir
offend: vexer
offer: proposer
open: ouvrir
order: commander
outweigh: l’emporter sur
overestimate: surestimer
oversee: superviser
own-verb: posséder
pack: faire ses bagages
paint: peindre
pass: passer
pass-exam: réussir
pay: payer
peel: éplucher
perch: se percher
pin-verb: épingler
plan-verb: prévoir
play: jouer
play-music: jouer
plummet: s’effondrer
plunge: plonger
portray: représenter
postpone: reporter
pounce: bondir
pound-beat: battre
practice-verb: s’entraîner
praise: complimenter
prefer: préférer
prepare: préparer
press: appuyer
print: imprimer
prolong: prolonger
promise: promettre
pronounce: prononcer
protect: protéger
prove: prouver
provoke: provoquer
publish: publier
pull: tirer
push: pousser
put: mettre
rain-verb: pleuvoir
raise: lever
raise-question: soulever
reach: atteindre
read: lire
realize: se rendre compte
reassure: rassurer
rebuild: reconstruire
rebuke: réprimander
receive: recevoir
recognize: reconnaître
recommend: recommander
reduce: réduire
refund-verb: rembourser
refuse: refuser
register: s’inscrire
regret: regretter
reject: rejeter
relax: se détendre
rely: compter sur
remain: rester
remember: se souvenir
reminisce: se remémorer
remove: enlever
renew: renouveler
renovate: rénover
rent-verb: louer
repair: réparer
repay: rembourser
reply: répondre
report-verb: rapporter
require: exiger
rescue: secourir
resent: mal prendre
resign: démissionner
respect-verb: respecter
respond: réagir
return: revenir
revise: revoir
ring-verb: sonner
rise: augmenter
rub: frotter
ruin: abîmer
rumble: gronder
run: courir
run-away: s’enfuir
rush-in: faire irruption
rustle: bruire
sacrifice-verb: sacrifier
sail: naviguer
save: sauver
save-economize: économiser
save-money: économiser
say: dire
scrutinize: examiner à la loupe
search: chercher
search-through: fouiller
see: voir
seem: sembler
sell: vendre
send: envoyer
serve: servir
set-clock: régler
share: partager
shave: se raser
shimmer: miroiter
should: devoir (conseil)
shout: crier
show: montrer
shrink: diminuer
sigh: soupirer
sign: signer
sing: chanter
singe: roussir
sink-verb: couler
sit: être assis
sit-down: s’asseoir
skew: fausser
sleep: dormir
smell: sentir
smile: sourire
snore: ronfler
solve: résoudre
sound-verb: paraître
speak: parler
speculate: faire des suppositions
spend: dépenser
spend-time: passer
sprout: germer
squander: dilapider
stand: se tenir debout
stand-up: se lever
stare: fixer
start: commencer
stay: rester
steal: voler
step-verb: poser le pied
stipulate: stipuler
stir: remuer
stop: s’arrêter
stop-doing: arrêter
study: étudier
submit: déposer
subsidize: subventionner
substantiate: étayer
succeed: réussir
succumb: succomber
suffer: souffrir
suffice: suffire
suggest: suggérer
support: soutenir
survive: survivre
suspect: soupçonner
swap: échanger
sweep: balayer
swim: nager
take: prendre
take-medicine: prendre
take-out: sortir
take-part: participer
take-somewhere: porter
take-time: prendre
take-transport: prendre
talk: parler
taste-verb: goûter
teach: enseigner
teem: grouiller
tell: dire
tell-instruct: dire
tend: avoir tendance
test-verb: tester
thank: remercier
think: penser
throw: lancer
tidy-verb: ranger
tie: nouer
touch: toucher
translate: traduire
travel: voyager
treat-medically: soigner
trust: faire confiance
try: essayer
try-on: essayer
turn: tourner
turn-back: faire demi-tour
turn-off: éteindre
turn-out: s’avérer
underestimate: sous-estimer
understand: comprendre
unpack: déballer
unplug: débrancher
unravel: élucider
update: mettre à jour
use: utiliser
value-verb: apprécier
vanish: disparaître
vindicate: donner raison
visit: visiter
wait: attendre
wake-up: se réveiller
walk: marcher
want: vouloir
warn: avertir
wash: laver
waste: gaspiller
watch: regarder
weaken: affaiblir
wear: porter
whisper: chuchoter
win: gagner
wish: souhaiter
withdraw: se retirer
wonder: se demander
work: travailler
work-function: fonctionner
worry: s’inquiéter
worry-someone: inquiéter
write: écrire
yawn: bâiller
ability: la capacité
accident: un accident
accountant: le comptable
accuracy: l’exactitude (f.)
address: une adresse
admirer: un admirateur
advantage: un avantage
advertising: la publicité
advice: le conseil
afternoon: un après-midi
agility: l’agilité (f.)
agreement: un accord
airline: la compagnie aérienne
airport: un aéroport
alarm-clock: le réveil
amateur: un amateur
amazement: la stupéfaction
amount: la quantité
animal: un animal
ankle: la cheville
annex: une annexe
anniversary: un anniversaire
anonymity: l’anonymat (m.)
answer-noun: la réponse
anthology: une anthologie
anthropology: l’anthropologie (f.)
apartment: un appartement
apology: les excuses (f.)
applause: les applaudissements (m.)
apple: la pomme
appliance: un appareil
applicant: le candidat
application: la demande
appointment: le rendez-vous
apprentice: un apprenti
apprenticeship: un apprentissage
april: avril (m.)
aptitude: une aptitude
architect: un architecte
architecture: l’architecture (f.)
area: la zone
argument-quarrel: la dispute
armchair: le fauteuil
army: une armée
article: un article
artifact: un artefact
artist: un artiste
assistant: un assistant
attention: l’attention (f.)
audience: le public
authenticity: l’authenticité (f.)
author: un auteur
back-body: le dos
backpack: le sac à dos
backup: la sauvegarde
bag: le sac
baker: le boulanger
bakery: la boulangerie
balcony: le balcon
bank: la banque
banker: le banquier
basement: le sous-sol
basket: le panier
bathroom: la salle de bains
beach: la plage
beard: la barbe
bed: le lit
bedroom: la chambre
bee: une abeille
beginner: le débutant
beginning: le début
behavior: le comportement
bell: la cloche
belongings: les affaires (f.)
bench: le banc
beneficiary: le bénéficiaire
bestseller: le best-seller
bicycle: le vélo
bill: la facture
biodiversity: la biodiversité
biology: la biologie
birthday: un anniversaire
blanket: la couverture
blister: une ampoule
boat: le bateau
body: le corps
bone: un os
book: le livre
booking: la réservation
border: la frontière
boss: le patron
bottle: la bouteille
bottom: le fond
bouquet: le bouquet
bowl: le bol
box: la boîte
bracelet: le bracelet
branch: la branche
bread: le pain
breakfast: le petit-déjeuner
brevity: la concision
bribe: le pot-de-vin
bridge: le pont
brochure: la brochure
budget: le budget
building: le bâtiment
burglar: le cambrioleur
bus: le bus
butter: le beurre
button: le bouton
buyer: un acheteur
cabbage: le chou
cable: le câble
cafe: le café
cake: le gâteau
calamity: la catastrophe
calculation: le calcul
campaign: la campagne
candidate: le candidat
candle: la bougie
canoe: le canoë
car: la voiture
carpenter: le menuisier
carrot: la carotte
case: le cas
castle: le château
cat: le chat
cave: la grotte
ceiling: le plafond
celebrity: la célébrité
cellar: la cave
cello: le violoncelle
century: le siècle
chair: la chaise
change-noun: le changement
chapter: le chapitre
character-story: le personnage
cheese: le fromage
cherry: la cerise
chess: les échecs (m.)
child: un enfant
chimney: la cheminée
chocolate: le chocolat
circle: le cercle
claim-noun: une affirmation
classroom: la salle de classe
client: le client
climate: le climat
clinic: la clinique
clock: une horloge
closet: le placard
closing-time: la fermeture
coal: le charbon
coast: la côte
coat: le manteau
coffee: le café
cold-noun: le froid
collaboration: la collaboration
collapse-noun: un effondrement
colleague: le collègue
collection: la collection
color: la couleur
commodity: la marchandise
communication: la communication
community: la collectivité
companionship: la compagnie
company: une entreprise
compensation: une indemnisation
competition: le concours
complaint: la plainte
concern: la préoccupation
concert: le concert
conductor: le chef d’orchestre
conference: la conférence
conference-room: la salle de réunion
confidence: la confiance en soi
conjecture: la conjecture
consternation: la consternation
constraint: la contrainte
consultation: la concertation
contest: le concours
contract: le contrat
contractor: le prestataire
cook-noun: le cuisinier
cookie: le biscuit
cooking: la cuisine
copy: un exemplaire
copy-imitation: la copie
corner: le coin
corporation: la société
correlation: la corrélation
cost-noun: le coût
cottage: la maisonnette
counsel: le conseil
country: le pays
countryside: la campagne
course-direction: le cours
criterion: le critère
critic: le critique
criticism: la critique
crowd: la foule
crumb: la miette
cup: la tasse
curator: le conservateur
current-water: le courant
curtain: le rideau
customer: le client
cyclist: le cycliste
damage: le dommage
data: les données (f.)
date: la date
daughter: la fille
dawn: l’aube (f.)
day: le jour
daytime: le jour
debt: la dette
decade: la décennie
deceit: la tromperie
decision: la décision
degree: le degré
delay: le retard
delivery: la livraison
demolition: la démolition
dentist: le dentiste
deposit: un acompte
derision: la moquerie
desert: le désert
design: le design
desire: le désir
desk: le bureau
dessert: le dessert
diagram: le schéma
difference: la différence
dinner: le dîner
diploma: le diplôme
director: le directeur
discount: la réduction
discovery: la découverte
dishes: la vaisselle
dismay: le désarroi
dispute: le litige
doctor: le médecin
document: le document
dog: le chien
doll: la poupée
door: la porte
doubt-noun: le doute
draft: le brouillon
drawback: un inconvénient
drawing: le dessin
dress: la robe
driver: le chauffeur
drought: la sécheresse
drudgery: la corvée
duty: le devoir
eagle: un aigle
ear: une oreille
economy: l’économie (f.)
editor: un éditeur
egg: un œuf
electricity: l’électricité (f.)
elephant: un éléphant
elevator: un ascenseur
embassy: une ambassade
employee: un employé
employer: un employeur
end: la fin
ending: la fin
energy: l’énergie (f.)
engine: le moteur
engineer: un ingénieur
english: l’anglais (m.)
entrance: une entrée
envelope: une enveloppe
environment: l’environnement (m.)
equipment: le matériel
evening: le soir
evidence: la preuve
exam: un examen
exhibition: une exposition
experience: une expérience
experiment: une expérience
expert: un expert
explanation: une explication
explosion: une explosion
extent: la mesure
extinction: une extinction
eye: un œil
fabric: le tissu
face: le visage
fact: le fait
factory: une usine
fame: la gloire
family: la famille
farm: la ferme
father: le père
fatigue: la fatigue
fear: la peur
fence: la clôture
ferry: le ferry
festival: le festival
fever: la fièvre
field: le champ
figure-number: le chiffre
figure-person: la silhouette
final-match: la finale
finger: le doigt
fire-blaze: un incendie
firefighter: le pompier
fireplace: la cheminée
fish: le poisson
flattery: la flatterie
flavor: la saveur
flaw: le défaut
flight: le vol
flood: une inondation
flower: la fleur
flute: la flûte
fog: le brouillard
food: la nourriture
food-additive: un additif alimentaire
foot: le pied
forecast: la météo
fossil: le fossile
fountain: la fontaine
friday: le vendredi
fridge: le frigo
friend: un ami
friendship: une amitié
fruit: le fruit
frustration: la frustration
frying-pan: la poêle
furniture: les meubles (m.)
future: l’avenir (m.)
gale: la tempête
gallery: la galerie
garage: le garage
garden: le jardin
gardener: le jardinier
garlic: l’ail (m.)
gate: le portail
gem: le joyau
genius: le génie
gift: le cadeau
glasses: les lunettes (f.)
glove: le gant
goalkeeper: le gardien de but
goods: la marchandise
goose: une oie
gourmet: le gourmet
graduation: la fin des études
grass: l’herbe (f.)
grievance: le grief
guest: un invité
guidebook: le guide
guitar: la guitare
gym: la salle de sport
habit: une habitude
hand: la main
happiness: le bonheur
harbor: le port
hat: le chapeau
head: la tête
headline: le gros titre
heart: le cœur
heating: le chauffage
hedge: la haie
helicopter: un hélicoptère
helmet: le casque
help-noun: l’aide (f.)
hero: le héros
hero-brave: le héros
heroine: une héroïne
highway: une autoroute
hill: la colline
holiday: le jour férié
home: la maison
honey: le miel
hospital: un hôpital
hostel: une auberge
hotel: un hôtel
hour: une heure
house: la maison
hunger: la faim
husband: le mari
hypothesis: une hypothèse
ice: la glace
ice-cream: la glace
idea: une idée
idiosyncrasy: la manie
illness: la maladie
income: le revenu
infection: une infection
ingredient: un ingrédient
inheritance: un héritage
injustice: une injustice
insect: un insecte
inside: l’intérieur (m.)
inspection: une inspection
instrument: un instrument
insurance: une assurance
intention: une intention
interest-money: un intérêt
intermediary: un intermédiaire
intuition: une intuition
investigation: une enquête
investor: un investisseur
invoice: la facture
iron: le fer
island: une île
itinerary: un itinéraire
jacket: la veste
jam: la confiture
jargon: le jargon
jazz: le jazz
job: un emploi
job-interview: un entretien
journalism: le journalisme
journalist: le journaliste
journey: le voyage
joy: la joie
judge-contest: le juge
judgment: le jugement
juice: le jus de fruits
key: la clé
kind: la sorte
kitchen: la cuisine
kitten: le chaton
knack: le don
knife: le couteau
laboratory: le laboratoire
lack-noun: le manque
ladder: une échelle
lake: le lac
landlady: la propriétaire
landlord: le propriétaire
language: la langue
lap: les genoux (m.)
laptop: un ordinateur portable
lawyer: un avocat
leak-noun: la fuite
lease: le bail
lecture: la conférence
lesson: le cours
letter: la lettre
lettuce: la laitue
library: la bibliothèque
life: la vie
light: la lumière
light-lamp: la lumière
lighting: un éclairage
likelihood: la probabilité
list: la liste
loan: le prêt
logo: le logo
loss: la perte
luck: la chance
luggage: les bagages (m.)
malfunction: la panne
malice: la méchanceté
man: un homme
manager: le responsable
manufacturer: le fabricant
manuscript: le manuscrit
map: la carte
marathon: le marathon
mark: la trace
market: le marché
marriage: le mariage
masterpiece: le chef-d’œuvre
material: le matériau
matter: une affaire
meadow: la prairie
meal: le repas
meaning: le sens
meat: la viande
mechanic: le mécanicien
mechanism: le mécanisme
medal: la médaille
medication: le médicament
medicine: le médicament
meeting: la réunion
melody: la mélodie
memory: la mémoire
memory-recollection: le souvenir
menu: le menu
merger: la fusion
merit: le mérite
message: le message
method: la méthode
methodology: la méthodologie
microscope: le microscope
middle: le milieu
midnight: minuit (m.)
milk: le lait
mill: le moulin
millionaire: le millionnaire
mind: un esprit
minute: la minute
mirror: le miroir
mistake: une erreur
misunderstanding: le malentendu
mixture: le mélange
model-original: le modèle
moment: le moment
monday: le lundi
money: l’argent (m.)
month: le mois
moonlight: le clair de lune
morning: le matin
mother: la mère
motorcycle: la moto
mountain: la montagne
mountaineer: un alpiniste
mouse: la souris
mouth: la bouche
movie: le film
museum: le musée
mushroom: le champignon
music: la musique
musical-instrument: un instrument de musique
mystery: le mystère
name: le nom
nap: la sieste
necessity: la nécessité
necklace: le collier
neighbor: le voisin
neighborhood: le quartier
news: la nouvelle
newspaper: le journal
night: la nuit
noise: le bruit
noon: midi (m.)
north: le nord
nose: le nez
nostalgia: la nostalgie
note: le petit mot
novel: le roman
number: le numéro
nurse: une infirmière
object: un objet
obligation: une obligation
ocean: un océan
offer-noun: une offre
office: le bureau
old-age: la vieillesse
older-brother: le grand frère
olive: une olive
onion: un oignon
opinion: un avis
optimist: un optimiste
option: une option
orchard: le verger
orchestra: un orchestre
origin: une origine
outcome: le résultat
outset: le tout début
outside: l’extérieur (m.)
owl: le hibou
package: le colis
page: la page
pain: la douleur
painting: le tableau
pan: la poêle
pancake: la crêpe
panorama: le panorama
parasite: le parasite
parent: le parent
park: le parc
parrot: le perroquet
part: la partie
participant: le participant
party: la fête
party-contract: la partie
passenger: le passager
passport: le passeport
past-noun: le passé
pasta: les pâtes (f.)
path: le sentier
patience: la patience
patient: le patient
payment: le paiement
peach: la pêche
peanut: la cacahuète
pear: la poire
peasant: le paysan
pedestrian: le piéton
pencil: le crayon
peninsula: la péninsule
pension: la retraite
people: les gens (m.)
person: la personne
pessimist: le pessimiste
pharmacy: la pharmacie
philanthropist: le philanthrope
phone: le téléphone
photo: la photo
piano: le piano
picnic: le pique-nique
pie: la tarte
piece: le morceau
pigeon: le pigeon
pill: le comprimé
pine-tree: le pin
pineapple: un ananas
pizza: la pizza
place: un endroit
plan: le plan
plane: un avion
planet: la planète
plant: la plante
plastic: le plastique
plate: une assiette
platform: le quai
plumber: le plombier
plumbing: la plomberie
population: la population
porch: le perron
portrait: le portrait
possibility: la possibilité
postcard: la carte postale
posterity: la postérité
pot: la casserole
potato: la pomme de terre
precision: la précision
preconception: le préjugé
predecessor: le prédécesseur
presentation: la présentation
price: le prix
printer: une imprimante
prize: le prix
problem: le problème
procedure: la procédure
profession: le métier
professional-noun: le professionnel
professor: le professeur
profit: le bénéfice
profitability: la rentabilité
progress: le progrès
project: le projet
proof: la preuve
proposal: la proposition
proposition: la proposition
publisher: un éditeur
pumpkin: la citrouille
puppy: le chiot
purpose: le but
qualm: la réticence
queen: la reine
question: la question
radiator: le radiateur
rain: la pluie
rainbow: un arc-en-ciel
raincoat: un imperméable
reader: le lecteur
reason: la raison
reassurance: le réconfort
receipt: le reçu
recipe: la recette
recluse: un ermite
reconciliation: la réconciliation
refrigerator: le réfrigérateur
refund: le remboursement
region: la région
remark: la remarque
remorse: le remords
removal: la suppression
rent-noun: le loyer
repair-noun: la réparation
report: le rapport
reproach: le reproche
requirement: une exigence
research: la recherche
researcher: le chercheur
resemblance: la ressemblance
reservation: la réservation
resident: un habitant
resilience: la résilience
resource: la ressource
restaurant: le restaurant
restoration: la restauration
restroom: les toilettes (f.)
result: le résultat
rice: le riz
rift: la brouille
right-entitlement: le droit
ring: la bague
risk: le risque
river: la rivière
road: la route
rock: la pierre
room: la pièce
roommate: le colocataire
route: un itinéraire
routine: la routine
rug: le tapis
rule: la règle
rumor: la rumeur
runner: le coureur
sacrifice: le sacrifice
safety: la sécurité
sailor: le marin
salad: la salade
salary: le salaire
sale: la vente
salt: le sel
sample: un échantillon
sandal: la sandale
sandwich: le sandwich
sarcasm: le sarcasme
saturday: le samedi
sauce: la sauce
savings: les économies (f.)
scarf: une écharpe
schedule: un emploi du temps
scholarship: la bourse
school: une école
science: la science
scientist: le scientifique
scooter: le scooter
screenplay: le scénario
seat: la place
second-time: la seconde
seed: la graine
seedling: le plant
seller: le vendeur
seminar: le séminaire
sequel: la suite
service-transport: la liaison
setback: le revers
shame: la honte
share-stock: une action
shelf: une étagère
shift: le service
ship: le navire
shirt: la chemise
shoe: la chaussure
shoelace: le lacet
shower: la douche
side: le côté
side-effect: un effet secondaire
silence: le silence
silhouette: la silhouette
simplicity: la simplicité
situation: la situation
sketch: le croquis
sketchbook: le carnet de croquis
sleep-noun: le sommeil
slice: la tranche
smell-noun: une odeur
smile-noun: le sourire
snail: un escargot
snowstorm: la tempête de neige
soap: le savon
soccer: le football
sofa: le canapé
soil: le sol
solitude: la solitude
solution: la solution
son: le fils
song: la chanson
sorrow: la peine
soul: une âme
soup: la soupe
south: le sud
souvenir: le souvenir
species: une espèce
specimen: le spécimen
speech: le discours
spelling: l’orthographe (f.)
spice: une épice
spider: une araignée
spontaneity: la spontanéité
spoon: la cuillère
spoonful: la cuillerée
spring: le printemps
stain: la tache
staircase: un escalier
stairs: un escalier
stamina: l’endurance (f.)
star: une étoile
state: un état
station: la gare
steel: l’acier (m.)
stew: le ragoût
stomachache: le mal de ventre
store: le magasin
storm: la tempête
story: une histoire
stove: la cuisinière
stranger: un inconnu
street: la rue
strength: la force
stress: le stress
strong-point: le point fort
student: un étudiant
studio: le studio
study-noun: une étude
subordinate: le subordonné
subsidy: la subvention
subtitle: le sous-titre
suburb: la banlieue
success: le succès
sugar: le sucre
suit: le costume
suitcase: la valise
summer: l’été (m.)
summit: le sommet
sunday: le dimanche
sunrise: le lever du soleil
sunset: le coucher du soleil
supplier: le fournisseur
suspension: la suspension
sweater: le pull
synopsis: le synopsis
table: la table
tactic: la tactique
talent: le talent
task: la tâche
taxi: le taxi
tea: le thé
teacher: le professeur
tear: la larme
technical-drawing: le plan
telescope: le télescope
temptation: la tentation
tenacity: la ténacité
tenant: le locataire
tennis: le tennis
terms: les conditions (f.)
terrace: la terrasse
terrain: le terrain
theater: le théâtre
theory: la théorie
thermometer: le thermomètre
thesis: le mémoire
thief: le voleur
thing: la chose
thirst: la soif
ticket: le billet
tide: la marée
time: le temps
time-occasion: la fois
times-period: la période
timidity: la timidité
tomato: la tomate
tone: le ton
top: le sommet
tourist: le touriste
towel: la serviette
town: la ville
traffic: la circulation
traffic-light: le feu de circulation
train: le train
tram: le tram
traveler: le voyageur
tree: un arbre
trifle: la broutille
trip: le voyage
truck: le camion
trust-noun: la confiance
truth: la vérité
tuesday: le mardi
tulip: la tulipe
tunnel: le tunnel
umbrella: le parapluie
university: une université
use-benefit: l’utilité (f.)
vaccine: le vaccin
valley: la vallée
value: la valeur
van: la camionnette
vase: le vase
vegetable: le légume
vegetation: la végétation
ventilation: une aération
verge: le bord
vicinity: les environs (m.)
village: le village
villager: le villageois
vinegar: le vinaigre
violet: la violette
violin: le violon
virtuoso: le virtuose
visa: le visa
visit-noun: la visite
visitor: le visiteur
voice: la voix
volcano: le volcan
volunteer: le bénévole
wage: le salaire
wait-noun: une attente
waiter: le serveur
walk-noun: la promenade
wallet: le portefeuille
warning: un avertissement
washing-machine: la machine à laver
watch-noun: la montre
water: l’eau (f.)
waterfall: la cascade
waterfront: le bord de l’eau
wave: la vague
way: la façon
way-route: le chemin
website: le site web
wedding: le mariage
wedding-dress: la robe de mariée
weed: la mauvaise herbe
week: la semaine
whale: la baleine
wheat: le blé
wife: la femme
wildflower: la fleur sauvage
wind: le vent
window: la fenêtre
winner: le gagnant
winter: l’hiver (m.)
woman: la femme
wood: le bois
word: le mot
work-noun: le travail
worker: un ouvrier
workshop: un atelier
world: le monde
wound: la plaie
wrist: le poignet
writer: un écrivain
yacht: le yacht
year: une année
yoga: le yoga
younger-sister: la petite sœur
youth: la jeunesse
zoology: la zoologie
able: capable
absurd: absurde
accustomed: habitué
additional: supplémentaire
affordable: abordable
afraid: effrayé
aghast: atterré
allergic: allergique
alone: seul
ancient: ancien
annual: annuel
antique: ancien
apprehensive: anxieux
arduous: éprouvant
asleep: endormi
astonished: stupéfait
austere: austère
averse: opposé
bad: mauvais
beautiful: beau
big: grand
black: noir
blue: bleu
brave: courageux
bright: lumineux
brown: marron
bureaucratic: bureaucratique
busy: occupé
callous: insensible
candid: franc
certain: sûr
cheap: bon marché
chilly: frais
clean: propre
clear: clair
close-adj: proche
closed: fermé
coastal: côtier
cognitive: cognitif
cold: froid
comfortable: confortable
conciliatory: conciliant
conscientious: consciencieux
contemporary: contemporain
contractual: contractuel
convenient: pratique
convinced: convaincu
correct: juste
counterproductive: contre-productif
cozy: douillet
credible: crédible
crowded: bondé
curious: curieux
cynical: cynique
daily: quotidien
dangerous: dangereux
daunting: intimidant
dear: cher
delicious: délicieux
delighted: ravi
demanding: exigeant
dense: épais
derelict: délabré
detailed: détaillé
detrimental: néfaste
different: différent
difficult: difficile
disparaging: désobligeant
distant: lointain
dry: sec
durable: résistant
easy: facile
eccentric: excentrique
elaborate: élaboré
elated: fou de joie
elderly: âgé
elegant: élégant
embarrassed: gêné
eminent: éminent
empty: vide
energetic: énergique
enormous: énorme
entitled: en droit de
ephemeral: éphémère
ethical: éthique
exhausted: épuisé
exhausting: épuisant
expensive: cher
experienced: expérimenté
extra: supplémentaire
fake: faux
familiar: familier
famous: célèbre
fascinating: fascinant
faulty: défectueux
favorite: préféré
ferocious: féroce
financial: financier
fine-acceptable: convenable
first: premier
fixed: fixe
flexible: souple
forgetful: étourdi
forlorn: esseulé
formal: officiel
former-first: le premier
formidable: impressionnant
free-of-charge: gratuit
fresh: frais
fried: frit
full: plein
furious: furieux
future-adj: futur
generous: généreux
gentle: doux
genuine: véritable
glad: content
gloomy: morose
good: bon
great-degree: grand
green: vert
haphazard: désordonné
happy: heureux
harmless: inoffensif
haughty: hautain
heavy: lourd
heavy-intense: fort
helpful: utile
heroic: héroïque
high: élevé
horrible: horrible
hostile: hostile
hot: chaud
huge: énorme
human: humain
hungry: affamé
icy: glacial
immense: immense
impeccable: impeccable
imperceptible: imperceptible
impossible: impossible
independent: indépendant
indignant: indigné
inexcusable: inexcusable
infallible: infaillible
ingenious: ingénieux
inscrutable: énigmatique
insensitive: déplacé
insightful: éclairant
ironic: ironique
isolated: isolé
knowledgeable: savant
large: grand
last: dernier
last-previous: dernier
lasting: durable
late: en retard
latter: ce dernier
lazy: paresseux
likely: probable
limitless: illimité
local: local
lonely: seul
long: long
lost: perdu
loud: bruyant
low: bas
ludicrous: ridicule
lyrical: lyrique
magnanimous: magnanime
magnificent: magnifique
main: principal
married: marié
meager: maigre
medieval: médiéval
melancholy: mélancolique
meteorological: météorologique
methodical: méthodique
meticulous: minutieux
mild: léger
mistaken: dans l’erreur
modern: moderne
modest-small: modeste
monotonous: monotone
monthly: mensuel
naive: naïf
narrow: étroit
near-adj: proche
necessary: nécessaire
negligible: négligeable
new: nouveau
next: prochain
nice: joli
noisy: bruyant
numb: engourdi
obliged: tenu de
offended: vexé
old: vieux
only-adj: seul
optimistic: optimiste
opulent: somptueux
orange-color: orange
ornate: ouvragé
outmoded: désuet
painstaking: minutieux
paramount: primordial
perceptive: perspicace
perfect: parfait
phenomenal: phénoménal
plain: simple
plausible: plausible
pleasant: agréable
poisonous: vénéneux
popular: populaire
possible: possible
precious: précieux
prestigious: prestigieux
profound: profond
prohibitive: prohibitif
prone: sujet à
proud: fier
public: public
punctual: ponctuel
quiet: calme
rare: rare
raw: cru
ready: prêt
realistic: réaliste
reasonable: raisonnable
red: rouge
refreshing: vivifiant
regular: régulier
reliable: fiable
relieved: soulagé
remarkable: remarquable
resounding: retentissant
retired: à la retraite
rickety: branlant
right-person: qui a raison
rural: rural
safe: sûr
salty: salé
same: même
sarcastic: sarcastique
satisfied: satisfait
scared: effrayé
second: deuxième
sedentary: sédentaire
sensible: sensé
sentimental: sentimental
serious: sérieux
sharp: aiguisé
short: court
sick: malade
small: petit
smooth: lisse
soft: doux
solar: solaire
sole: seul
solitary: solitaire
spacious: spacieux
spare: de réserve
special: spécial
spicy: piquant
spontaneous: spontané
steep: raide
still-motionless: immobile
strange: étrange
stray: errant
stressful: stressant
strict: sévère
stringent: strict
structural: structurel
stuffy: étouffant
suburban: de banlieue
superficial: superficiel
superfluous: superflu
surprised: surpris
tacit: tacite
tactful: plein de tact
talented: doué
tall: grand
technical: technique
tedious: ennuyeux
third: troisième
thoughtful: attentionné
timid: timide
tiny: minuscule
tired: fatigué
touched: touché
tranquil: paisible
treacherous: traître
true: vrai
unable: incapable
unaware: inconscient
uncanny: troublant
unemployed: au chômage
unequivocal: sans équivoque
unexpected: inattendu
unlikely: improbable
unnerving: inquiétant
unusual: inhabituel
upset: contrarié
urban: urbain
urgent: urgent
useful: utile
useless: inutile
warm: chaud
wary: méfiant
wealthy: riche
well-paid: bien payé
white: blanc
whole: entier
wild: sauvage
wise: sage
wooden: en bois
worth: digne de
young: jeune
abroad: à l’étranger
admittedly: certes
again: de nouveau
ahead: en avant
all-the-more: d’autant plus
almost: presque
already: déjà
always: toujours
anyway: de toute façon
at-first: au début
at-least: au moins
at-that-time: alors
away: au loin
back: en arrière
barely: à peine
beforehand: à l’avance
bravely: courageusement
by-mistake: par erreur
calmly: calmement
carefully: prudemment
clearly: clairement
completely: complètement
confidently: avec assurance
constantly: sans arrêt
correctly: correctement
desperately: à tout prix
differently: différemment
diligently: scrupuleusement
earlier: plus tôt
early: tôt
easily: facilement
enormously: énormément
entirely: entièrement
eventually: finalement
ever: déjà
everywhere: partout
exactly: exactement
far: loin
fiercely: avec acharnement
finally: enfin
first-adv: d’abord
first-time: pour la première fois
fluently: couramment
for-free: gratuitement
formerly: autrefois
frankly: franchement
generally: généralement
generously: généreusement
gently: doucement
gladly: volontiers
happily: avec bonheur
hard-adv: dur
hardly: à peine
hardly-ironic: pas franchement
heavily: fort
here: ici
high-adv: haut
hysterically: frénétiquement
immediately: immédiatement
in-detail: en détail
in-person: en personne
incidentally: soit dit en passant
indefinitely: pour une durée indéterminée
inside-adv: à l’intérieur
instinctively: instinctivement
irrevocably: irrévocablement
just: à l’instant
last-night: hier soir
late-adv: tard
later: plus tard
legally: légalement
long-ago: il y a longtemps
long-time: longtemps
loudly: fort
necessarily: forcément
nervously: nerveusement
never: jamais
nevertheless: néanmoins
normally: d’habitude
notoriously: notoirement
now: maintenant
of-course: bien sûr
often: souvent
on-reflection: à la réflexion
on-time: à l’heure
once: une fois
once-formerly: autrefois
one-day: un jour
online: en ligne
outdoors: en plein air
outside-adv: dehors
overnight: en une nuit
patiently: patiemment
perhaps: peut-être
precisely: précisément
probably: probablement
proudly: fièrement
quickly: vite
quietly: doucement
quite-possibly: peut-être bien
rarely: rarement
rather: plutôt
really: vraiment
reluctantly: à contrecœur
respectively: respectivement
right-direction: à droite
secretly: secrètement
seldom: rarement
significantly: sensiblement
silently: sans un mot
simply: simplement
slightly: un peu
slowly: lentement
smugly: d’un air suffisant
sometimes: parfois
somewhat: quelque peu
soon: bientôt
still: encore
substantially: considérablement
suddenly: soudain
sufficiently: suffisamment
surreptitiously: en cachette
terribly: terriblement
there: là
today: aujourd’hui
together: ensemble
tomorrow: demain
tonight: ce soir
twice: deux fois
unfortunately: malheureusement
unusually: anormalement
upstairs: à l’étage
usually: habituellement
warmly: chaleureusement
well: bien
wholly: totalement
wistfully: avec mélancolie
yesterday: hier
yet: encore
