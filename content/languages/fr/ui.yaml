action.continue: Continuer
action.back: Retour
action.close: Fermer
action.cancel: Annuler
action.retry: Réessayer
action.skip: Passer
action.start: Commencer
action.listen: Écouter
action.listen-slowly: Écouter au ralenti
action.clear-search: Effacer la recherche
action.home: Retour au parcours
state.loading: Chargement…
state.no-results: Aucun résultat. Essayez une autre orthographe.

role.subject: Sujet
role.verb: Verbe
role.object: Objet
role.complement: Attribut
role.time: Temps
role.place: Lieu
role.receiver: Destinataire
role.topic: Thème
role.experiencer: Personne concernée
role.manner: Manière ou cause
role.link: Connecteur
role.other: Autre

context.by: "{{who}} parle"
context.to: à {{who}}
context.about: on évoque {{who}}
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: un homme
context.a-woman: une femme
context.men: des hommes
context.women: des femmes
context.a-group: un groupe
context.familiar: familier
context.polite: poli
context.inclusive: « nous » inclut l’interlocuteur
context.exclusive: « nous » sans l’interlocuteur

gloss.here: "{{literal}}, ici : {{sense}}"
why.now.first: Ici, cette partie vient en tête.
why.now.last: Ici, cette partie vient à la fin.
why.now.after: Ici, cette partie vient après {{phrase}}.
why.usual.first: Le plus souvent, elle vient en tête.
why.usual.last: Le plus souvent, elle vient à la fin.
why.usual.after: Le plus souvent, elle vient après {{phrase}}.

route.title: Passez des mots aux phrases
route.source: Je parle
route.target: J’apprends
route.search: Rechercher une langue
route.same: Choisissez deux langues différentes pour continuer.

level.title: Par où voulez-vous commencer ?
level.skipping: Les niveaux précédents sont marqués comme passés. Ils restent accessibles.
level.start: Commencer en {{level}}
level.A1.name: Débutant
level.A1.can: Je sais dire des choses simples sur moi et sur la vie quotidienne.
level.A2.name: Élémentaire
level.A2.can: Je sais parler du passé, faire des projets et donner des raisons.
level.B1.name: Intermédiaire
level.B1.can: Je sais relier des idées, poser des conditions et rapporter des propos.
level.B2.name: Intermédiaire avancé
level.B2.can: Je sais faire des hypothèses, exprimer un regret et argumenter.
level.C1.name: Avancé
level.C1.can: Je sais insister sur un point, nuancer un propos et négocier.
level.C2.name: Maîtrise
level.C2.can: Je sais manier l’ironie, le tact et le style soutenu ou littéraire.

placement.offer: Un doute ? Essayez cinq phrases
placement.pass: Je ne sais pas
placement.result: Nous vous conseillons de commencer en {{level}}
placement.score: "Bonnes réponses : {{right}} sur {{total}}"
placement.other: Choisir un autre niveau

path.power: Puissance d’expression
path.due: à réviser
path.growing: "Structures en cours : {{number}}"
path.level-share: "Structures {{level}} maîtrisées : {{done}} sur {{total}}"
path.resume: Continuer · étape {{step}} sur {{total}}
path.free-units: Les trois premières unités A1 sont gratuites.
path.show-free: Les voir
path.change-route: Changer de langues

status.locked: Verrouillée
status.premium: Premium
status.available: Disponible
status.in-progress: En cours
status.completed: Terminée
status.skipped: Passée

unit.locked: Terminez l’unité précédente pour débloquer celle-ci.
unit.leave: Enregistrer et quitter
unit.progress: Progression
unit.review: Révision de l’unité
unit.complete: Unité terminée !
unit.level-complete: Niveau {{level}} terminé !
unit.accuracy: Précision
unit.sentences: Phrases
unit.words: Mots
unit.learned: Ce que vous avez travaillé
unit.almost: Vous y êtes presque
unit.almost-why: Il vous faut {{needed}} pour valider cette unité. Une révision de plus vous aidera à tout retenir.
unit.review-again: Réviser encore

match.title: Associez les mots
match.right: Bonne paire.
match.wrong: Ces deux mots ne vont pas ensemble.

pattern.title: Nouvelle structure
pattern.shape: Comment la construire
pattern.example: Exemple

build.title: Construisez la phrase
build.answer: Votre réponse
build.bank: Étiquettes
build.check: Vérifier
build.hint: Indice
build.hint-step: Indice {{step}} sur 3
build.hint-role: "Élément suivant : {{role}}"
build.hint-placed: L’étiquette suivante est {{word}}.
build.hint-done: Il ne manque rien. Vérifiez votre réponse.
build.hint-extra: La phrase se termine avant {{word}}.
build.right: Bonne réponse !
build.wrong: Pas tout à fait
build.wrong-at: Regardez la position {{position}}.
build.missing: Il manque encore quelque chose.
build.tries: "Essais restants : {{number}}"
build.solution: Voici la solution
build.placed: Étiquette {{word}} placée.
build.removed: Étiquette {{word}} retirée.
build.insert: Insérer avant {{word}}
build.tip: Appuyez longuement sur une étiquette pour voir son sens. Touchez entre deux étiquettes pour en insérer une.
build.object: Ma réponse était juste
build.objected: C’est noté. Cette réponse ne vous pénalisera pas et figure dans les réglages.

type.title: Écrivez la phrase
type.by-reading: Vous pouvez aussi l’écrire en lettres latines.
type.show-tiles: Voir les étiquettes
type.accents: "Attention à l’orthographe : {{word}}"
type.other-form: "{{typed}} est une autre forme. Regardez bien les accents et autres signes."
type.other-word: "Cette phrase emploie un autre mot que {{typed}} : votre réponse n’a pas été notée. Réessayez ou affichez les étiquettes."

listen.title: Reconstituez ce que vous entendez
listen.cannot: Je ne peux pas écouter

find.title: "Touchez cette partie : {{role}}"

xray.button: Rayons X
xray.title: La phrase aux rayons X
xray.meaning: Sens
xray.why: Pourquoi ici
xray.unsaid: Bon à savoir
xray.also: On dit aussi
xray.more: Voir plus
xray.clause.main: Proposition principale
xray.clause.adverbial: Proposition subordonnée
xray.clause.relative: Proposition relative

word.form: Forme du dictionnaire
word.sentences: Phrases avec ce mot

correct.title: Touchez l’erreur
correct.choose: Choisissez ce qui convient
correct.not-here: Cette partie est correcte. Cherchez encore.

story.title: Histoire
story.tip: Touchez une phrase pour la traduire et la passer aux rayons X.
story.question: Question {{number}} sur {{total}}
story.translate: Voir la traduction
story.reread: Relire l’histoire

speak.title: Dites la phrase à voix haute
speak.record: Enregistrer
speak.stop: Arrêter
speak.play: Réécouter
speak.recording: Enregistrement… 15 secondes au plus
speak.private: Votre enregistrement reste sur cet appareil et s’efface quand vous quittez l’application.
speak.reason: Le micro vous permet d’enregistrer une phrase et de vous écouter. Les enregistrements ne quittent jamais votre appareil.
speak.denied: Le micro est désactivé
speak.open-settings: Ouvrir les réglages
speak.browser-steps: Autorisez le micro pour ce site dans les réglages du navigateur, puis réessayez.
speak.failed: L’enregistrement a échoué. Réessayez.
speak.no-voice: Cet appareil n’a pas de voix pour cette langue. Vous pouvez en ajouter une dans ses réglages de synthèse vocale.

review.title: Révision
review.empty: "Rien à réviser. Prochaine révision : {{time}}"
review.none-yet: Rien à réviser pour l’instant. Vous retrouverez ici ce que vous apprenez dans les unités.
review.weakest: Travailler mes points faibles
review.done: Révision terminée !
review.remaining: "Encore à réviser : {{number}}"
review.more: Continuer

words.title: Mots
words.search: Rechercher un mot
words.empty: Les mots que vous apprenez apparaîtront ici.
words.first-unit: Commencer la première unité
words.strength: "Mémorisation : {{box}} sur 5"
words.due-now: À réviser
words.due: "Prochaine révision : {{date}}"

patterns.title: Structures
patterns.search: Rechercher une structure
patterns.practice: S’entraîner
patterns.mastered: Maîtrisée
patterns.growing: En cours
patterns.new: Non commencée

progress.title: Progrès
progress.power-how: Une structure est maîtrisée quand vous avez retrouvé ses cinq phrases sur plusieurs jours. Les niveaux élevés rapportent plus de puissance.
progress.mastered: Structures maîtrisées
progress.units: Unités terminées
progress.of: "{{done}} sur {{total}}"
progress.days: 30 derniers jours
progress.streak_one: "{{count}} jour d’affilée"
progress.streak_other: "{{count}} jours d’affilée"
progress.studied: "Jours d’entraînement : {{number}}"

paywall.title: Débloquez tout le cours
paywall.levels: Toutes les unités, de A1 à C2
paywall.routes: Toutes les langues, dans tous les sens
paywall.offline: Hors ligne, sans publicité ni compte
paywall.plan: Premium annuel
paywall.price: "{{price}} par an"
paywall.trial_one: Gratuit pendant {{count}} jour, puis {{price}} par an.
paywall.trial_other: Gratuit pendant {{count}} jours, puis {{price}} par an.
paywall.renewal: L’abonnement se renouvelle chaque année jusqu’à sa résiliation. Pour éviter tout prélèvement, résiliez-le dans votre compte de la boutique au moins 24 heures avant la fin de l’année d’abonnement ou de l’essai.
paywall.unavailable: Prix indisponible
paywall.buy: Acheter
paywall.restore: Restaurer l’achat
paywall.manage: Gérer l’abonnement
paywall.nothing: Aucun abonnement actif
paywall.pending: Votre achat est en attente de validation. Premium sera activé dès que la boutique l’aura confirmé.
paywall.failed: La boutique n’a pas pu effectuer l’opération.
paywall.active: Premium est activé
paywall.privacy: Politique de confidentialité
paywall.terms: Conditions d’utilisation

settings.title: Réglages
settings.routes: Vos langues
settings.routes-note: Chaque paire de langues a sa propre progression.
settings.add-route: Ajouter des langues
settings.level: Niveau de départ
settings.theme: Thème
settings.theme.light: Clair
settings.theme.dark: Sombre
settings.theme.colourful: Coloré
settings.learning: Apprentissage
settings.speaking: Exercices à l’oral
settings.readings: Prononciation au-dessus des mots
settings.typing: Écrire les phrases bien connues en révision
settings.listening: Exercices d’écoute en révision
settings.tile-speech: Prononcer l’étiquette touchée
settings.rate: Vitesse de la voix
settings.slower: Plus lent
settings.faster: Plus rapide
settings.data: Vos données
settings.reset: Réinitialiser la progression
settings.reset-ask: Réinitialiser la progression pour ces langues ?
settings.reset-note: Leurs unités, leurs révisions et leurs mots seront effacés. Cette action est irréversible.

objections.title: Réponses que vous estimez justes
objections.note: Elles restent sur cet appareil, sauf si vous les exportez.
objections.export: Exporter la liste
objections.clear: Vider la liste

backup.export: Exporter une sauvegarde
backup.import: Importer une sauvegarde
backup.anki: Exporter les phrases pour Anki
backup.ask: Remplacer votre progression par cette sauvegarde ?
backup.made: Enregistrée le {{date}}
backup.summary: "Unités terminées : {{units}} · Éléments de révision : {{items}}"
backup.warning: Toute la progression sur cet appareil sera remplacée. Une sauvegarde n’inclut pas Premium.
backup.confirm: Remplacer
backup.done: Sauvegarde importée.
backup.cut-off: Cette sauvegarde est incomplète ou endommagée. Rien n’a été modifié.
backup.foreign: Ce fichier n’est pas une sauvegarde de cette application. Rien n’a été modifié.
backup.newer: Cette sauvegarde provient d’une version plus récente. Mettez d’abord l’application à jour. Rien n’a été modifié.
backup.too-large: "Ce fichier dépasse 20 Mo : il ne peut pas s’agir d’une sauvegarde. Rien n’a été modifié."
backup.failed: Impossible d’ouvrir ou d’enregistrer le fichier.

about.title: À propos
about.version: Version {{version}}
about.privacy: Confidentialité
about.privacy-text: Pas de compte, pas de publicité, pas de mesure d’audience. Votre progression et vos enregistrements restent sur cet appareil et sont exclus des sauvegardes en ligne. Pour transférer votre progression, exportez une sauvegarde depuis les réglages.
about.course: Comment le cours a été conçu
about.course-text: "Le cours a été rédigé et relu par des modèles de langage d’IA. Aucun locuteur natif ne l’a relu : il peut donc contenir des erreurs."
about.checked: Niveau de vérification de chaque langue
about.reviews: "Relectures indépendantes par un modèle : {{number}}"
about.blind-solve: Un autre modèle a résolu un échantillon de ses exercices sans voir les réponses.
about.spelled: Son orthographe a été vérifiée à l’aide d’un dictionnaire.
about.not-spelled: Aucun dictionnaire fiable n’a permis de vérifier son orthographe.
about.least-checked: "Langues les moins vérifiées : {{languages}}"
about.licences: Licences
about.licences-text: Le texte du cours est propre à l’application. Celle-ci repose sur les projets libres suivants.

storage.save-failed: Impossible d’enregistrer votre progression. Libérez de l’espace, puis réessayez.
storage.blocked: "Ce navigateur bloque le stockage : votre progression sera perdue à sa fermeture."
storage.damaged: Une partie de la progression est endommagée
storage.damaged-text: Vous pouvez continuer avec tout ce qui reste lisible, ou recommencer. Rien n’a été effacé.
storage.keep: Garder ce qui est lisible
storage.reset-keep-route: Réinitialiser en gardant mes langues
storage.reset-all: Tout réinitialiser
storage.newer: Votre progression a été enregistrée par une version plus récente de l’application. Faites la mise à jour pour continuer. Rien n’a été modifié.

error.title: Une erreur s’est produite
error.text: Votre progression enregistrée est intacte.
error.not-found: Cette page n’existe pas.
error.pack: Impossible de charger cette langue.
