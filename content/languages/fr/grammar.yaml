labels:
  DEFINITE: le, la, les
  INDEFINITE: un, une, des
  SINGULAR: singulier
  PLURAL: pluriel
  DUAL: duel
  MASCULINE: masculin
  FEMININE: féminin
  NEUTER: neutre
  COMMON_GENDER: genre commun
  ANIMATE: animé
  INANIMATE: inanimé
  NOUN_CLASS: classe nominale
  CLASSIFIER: classificateur
  FIRST_PERSON: première personne
  SECOND_PERSON: deuxième personne
  THIRD_PERSON: troisième personne
  INCLUSIVE: interlocuteur inclus
  EXCLUSIVE: interlocuteur exclu
  SUBJECT: sujet
  OBJECT: objet
  TOPIC: thème
  FOCUS: mise en relief
  EMPHASIS: insistance
  CONTRAST: contraste
  NOMINATIVE: nominatif
  ACCUSATIVE: accusatif
  GENITIVE: génitif
  DATIVE: datif
  INSTRUMENTAL: instrumental
  LOCATIVE: locatif
  PREPOSITIONAL: prépositionnel
  ABLATIVE: ablatif
  VOCATIVE: vocatif
  PARTITIVE: partitif
  ERGATIVE: ergatif
  OBLIQUE: oblique
  COMITATIVE: en compagnie de
  ABESSIVE: sans
  INESSIVE: à l’intérieur
  ELATIVE: hors de
  ILLATIVE: vers l’intérieur
  ADESSIVE: sur, près de
  ALLATIVE: à, vers
  SUPERESSIVE: sur
  SUBLATIVE: vers le dessus
  DELATIVE: de dessus, de
  ESSIVE: en tant que
  TRANSLATIVE: transformation
  TERMINATIVE: jusqu’à
  POSSESSIVE: possessif
  CONSTRUCT: état construit
  EZAFE: voyelle de liaison
  PRESENT: présent
  PAST: passé
  FUTURE: futur
  PERFECT: parfait
  PAST_PERFECT: plus-que-parfait
  IMPERFECT: imparfait
  AORIST: passé simple
  PROGRESSIVE: action en cours
  HABITUAL: habitude
  PERFECTIVE: accompli
  IMPERFECTIVE: inaccompli
  EXPERIENTIAL: expérience vécue
  RESULTATIVE: résultat
  DURATIVE: état durable
  CHANGE_OF_STATE: situation nouvelle
  DIRECTIONAL: direction
  INDICATIVE: indicatif
  SUBJUNCTIVE: subjonctif
  CONDITIONAL: conditionnel
  IMPERATIVE: impératif
  JUSSIVE: jussif
  OPTATIVE: souhait
  VOLITIONAL: intention
  NECESSITATIVE: nécessité
  POTENTIAL: capacité
  EVIDENTIAL: rapporté ou déduit
  PRESUMPTIVE: supposition
  INFINITIVE: infinitif
  SUPINE: supin
  STEM: radical
  PARTICIPLE: participe
  GERUND: gérondif
  CONVERB: forme de liaison
  VERBAL_NOUN: nom d’action
  ATTRIBUTIVE: forme épithète
  ADVERBIAL: forme adverbiale
  PASSIVE: passif
  CAUSATIVE: faire ou laisser
  REFLEXIVE: réfléchi
  RECIPROCAL: réciproque
  APPLICATIVE: fait pour quelqu’un
  ACTOR_VOICE: agent en relief
  OBJECT_VOICE: objet en relief
  LOCATIVE_VOICE: destination en relief
  COMPARATIVE: comparatif
  SUPERLATIVE: superlatif
  FAMILIAR: familier
  POLITE: poli
  HONORIFIC: respectueux
  HUMBLE: modeste
  SOFTENER: mot d’atténuation
  QUESTION: question
  RELATIVE: qui, que
  LINKER: mot de liaison
  QUOTATIVE: marque de citation
  NOMINALIZER: forme un nom
  NEGATIVE: négation
  AUXILIARY: auxiliaire
  COPULA: être
  PLACEHOLDER: mot d’appui
  IMPERSONAL: impersonnel
  PARTICLE: particule
  PART: autre partie
notes:
  subject-first: "Le sujet ouvre normalement sa proposition : on sait tout de suite de qui ou de quoi il s’agit."
  subject-before-verb: "Le sujet précède le verbe : d’abord qui ou quoi, puis ce qu’il fait."
  subject-after-verb-second: Quand un autre élément ouvre la phrase, le verbe garde la deuxième place et le sujet passe derrière lui.
  subject-after-verb: Le verbe vient d’abord, et le sujet suit pour dire de qui ou de quoi il s’agit.
  subject-after-verb-in-question: Dans une question, le sujet passe derrière le verbe, ou derrière l’auxiliaire s’il y en a un.
  subject-before-complement: On nomme d’abord la personne ou la chose, puis on dit ce qu’elle est ou comment elle est.
  subject-after-complement: La description vient d’abord, suivie de la personne ou de la chose décrite.
  new-subject-last: Un sujet qui apporte une information nouvelle est gardé pour la fin.
  existing-thing-after-verb: Pour dire qu’il y a quelque chose, on l’annonce par le verbe, puis on nomme la chose.
  placeholder-subject: $1 occupe la place du sujet à côté du verbe, mais ne désigne rien.
  verb-after-subject: "Le verbe suit le sujet : on dit qui ou quoi, puis ce qu’il fait ou ce qu’il est."
  verb-second: Dans une principale, le verbe occupe la deuxième place, quel que soit le groupe placé en tête.
  verb-last: "Le verbe ferme sa proposition. Qui, quoi, où, quand : tout vient avant lui."
  verb-last-after: Après $1, le verbe est rejeté à la fin de sa proposition.
  verb-last-in-subclause: Dans une subordonnée, le verbe se place à la fin.
  verb-first: "Le verbe ouvre normalement sa proposition : d’abord ce qui se passe, puis qui est concerné."
  verb-first-no-subject: "Le sujet n’est pas exprimé ici : la proposition peut donc commencer directement par le verbe."
  verb-first-after-clause: "La proposition placée en tête occupe la première place : le verbe principal vient donc juste après."
  verb-first-in-question: Le verbe placé en tête signale une question à laquelle on répond par oui ou par non.
  verb-first-in-command: "Une consigne commence par le verbe : on entend tout de suite ce qu’il faut faire."
  verb-after-question-word: Le groupe interrogatif vient en tête, et le verbe le suit directement.
  verb-after-opener: Le premier groupe donne le point de départ, et le verbe suit pour dire ce qui se passe.
  verb-after-linker: Le mot de liaison ouvre la proposition, et le verbe suit comme dans une phrase ordinaire.
  verb-before-object: Le verbe vient d’abord, puis les mots qui complètent son sens.
  verb-after-object: Les mots qui complètent le sens du verbe viennent d’abord, et le verbe les suit.
  verb-before-clause: Le verbe vient d’abord et introduit la proposition qui complète l’idée.
  verb-before-new-subject: Quand la phrase présente quelqu’un ou quelque chose de nouveau, le verbe vient d’abord et l’annonce.
  verb-before-subject-after: Quand la proposition commence par $1, le verbe passe devant le sujet.
  verb-first-in-condition: Le verbe placé en tête fait de cette proposition une condition, sans mot de liaison.
  verb-after-experiencer: On nomme d’abord la personne qui a un sentiment, un besoin ou un bien, puis vient le verbe.
  second-verb-last: Seule la première partie du verbe se place au début. Le reste va à la fin de la proposition.
  second-verb-follows: Le premier verbe ouvre la voie, et la partie qui complète son sens vient après lui.
  helper-before-verb: L’auxiliaire précède le verbe qui nomme l’action.
  helper-after-verb: On nomme d’abord l’action. L’auxiliaire suit et ajoute le temps, la capacité, la nécessité ou une nuance.
  main-verb-before-helper: Le verbe qui nomme l’action précède l’auxiliaire.
  verbs-together: Les parties du verbe restent côte à côte et forment un tout.
  verbs-in-time-order: "Les verbes en série suivent l’ordre des faits : ce qui arrive en premier se dit en premier."
  result-after-verb: L’action vient d’abord, suivie du mot qui en indique le résultat ou la direction.
  object-after-verb: "L’objet suit le verbe : d’abord l’action, puis la personne ou la chose sur laquelle elle porte."
  object-before-verb: "L’objet précède le verbe : d’abord la personne ou la chose concernée, puis l’action."
  object-between-verbs: Les deux parties du verbe forment un cadre, et l’objet se place à l’intérieur.
  object-after-subject: On nomme normalement celui qui agit avant la personne ou la chose qui subit l’action.
  object-after-receiver: On dit d’abord qui reçoit, puis ce qui est reçu.
  object-before-receiver: On nomme d’abord la chose donnée, puis son destinataire.
  object-before-verb-with: $1 fait passer l’objet devant le verbe, qui dit ensuite ce qu’on en fait.
  receiver-before-object: On nomme le destinataire avant la chose donnée, montrée ou dite.
  receiver-after-object: On nomme d’abord la chose, puis la personne à qui elle est destinée.
  receiver-after-verb: La personne à qui s’adresse l’action se place après le verbe.
  receiver-before-verb: La personne à qui s’adresse l’action se place avant le verbe.
  pronoun-before-verb: Un pronom court et non accentué se place devant le verbe, même là où un nom le suivrait.
  pronoun-attached-after-verb: Avec cette forme verbale, le pronom court suit le verbe et s’appuie sur lui.
  pronoun-early: "Un pronom court désigne quelque chose de déjà connu : il vient donc tôt, avant les informations nouvelles."
  clitic-second: Les petits mots non accentués ne peuvent pas ouvrir une proposition. Ils suivent son premier mot ou groupe.
  clitic-cluster: Les petits mots non accentués s’appuient sur le mot précédent et se suivent dans un ordre fixe.
  complement-after-verb: Ce qu’une personne ou une chose est, ou devient, se dit après le verbe.
  complement-before-verb: Ce qu’une personne ou une chose est, ou devient, se dit avant le verbe.
  complement-after-subject: La description suit la personne ou la chose dont on parle.
  complement-first: La description ouvre la proposition, car c’est l’essentiel de ce qu’on veut dire.
  complement-after-object: On nomme d’abord l’objet, puis ce qu’il est, ce qu’il devient ou le nom qu’on lui donne.
  topic-first: La phrase annonce d’abord de quoi elle parle, puis en dit quelque chose.
  topic-before-comment: Le thème précède ce qu’on en dit, même quand d’autres mots plantent d’abord le décor.
  subject-after-topic: Le thème pose le cadre, puis le sujet désigne la personne ou la chose qui y compte.
  focus-before-verb: La place juste avant le verbe revient à l’information nouvelle ou la plus importante.
  verb-after-focus: Le verbe vient juste après les mots sur lesquels on insiste.
  focus-last: Ce qui est déjà connu vient tôt, et l’élément nouveau ou important est gardé pour la fin.
  emphasis-first: Placer un groupe en tête lui donne du poids ou l’oppose à autre chose.
  experiencer-first: La personne qui a un sentiment, un besoin ou un bien vient en tête, sans être le sujet grammatical.
  experiencer-before-verb: On nomme la personne concernée avant le mot qui exprime le sentiment, le besoin ou la possession.
  experiencer-after-verb: Le sentiment, le besoin ou l’état vient d’abord, puis la personne concernée.
  thing-after-experiencer: On nomme d’abord la personne, puis ce qu’elle a, ce qu’elle aime ou ce qu’il lui faut.
  doer-after-verb: L’auteur de l’action suit le verbe, même quand la phrase est centrée sur autre chose.
  doer-before-verb: L’auteur de l’action précède le verbe, même sans en être le sujet grammatical.
  time-first: Une indication de temps peut ouvrir la proposition et situer tout ce qui suit.
  time-before-verb: On situe d’abord le moment, puis on dit ce qui se passe ou ce qu’il en est.
  time-after-verb: L’indication de temps suit le verbe, sauf si on l’avance pour planter le décor.
  time-after-subject: L’indication de temps vient tôt, juste après la personne ou la chose dont on parle.
  time-before-place: Quand on indique les deux, le temps vient normalement avant le lieu.
  frequency-before-verb: Les petits mots comme « souvent » ou « déjà » se placent avant le verbe principal.
  frequency-after-verb: Les petits mots comme « souvent » ou « déjà » suivent le verbe conjugué.
  duration-after-verb: La durée ou le nombre de fois se dit après le verbe.
  place-first: Un lieu peut ouvrir la proposition et servir de décor à ce qui s’y trouve ou s’y passe.
  place-after-verb: "Le verbe vient d’abord, puis le lieu : où l’on est, où l’on va ou d’où l’on vient."
  place-before-verb: Le lieu où l’on est, où l’on va ou d’où l’on vient se dit avant le verbe.
  place-before-time: "Le lieu vient normalement avant le temps : d’abord où, puis quand."
  place-after-subject: On nomme d’abord la personne ou la chose, puis le lieu.
  destination-after-verb: Le lieu d’arrivée suit le verbe, car il est l’aboutissement de l’action.
  manner-after-verb: On nomme d’abord l’action, puis on ajoute comment, pourquoi, combien ou avec qui.
  manner-before-verb: "Comment, pourquoi, combien ou avec qui : cela se dit avant le verbe."
  manner-after-object: Le verbe et son objet restent ensemble, et les circonstances viennent ensuite.
  manner-after-subject: Le verbe étant omis, les mots qui indiquent la manière suivent directement le sujet.
  manner-first: Une cause ou une circonstance peut ouvrir la proposition et servir de cadre à la suite.
  detail-before-description: Les mots qui mesurent ou précisent une description se placent avant elle.
  detail-after-description: On donne d’abord la description, puis les mots qui la mesurent ou la précisent.
  detail-between-verbs: Les précisions sur l’action se placent entre les deux parties du verbe.
  coverb-before-verb: "Le groupe avec $1 prépare le terrain : il précède donc l’action ou la description principale."
  standard-before-adjective: On nomme d’abord le point de comparaison, puis la qualité comparée.
  standard-after-adjective: On nomme d’abord la qualité, puis le point de comparaison.
  comparison-first: Quand deux choses évoluent ensemble, chaque moitié commence par les mots qui expriment le plus ou le moins.
  long-phrase-last: Un groupe long ou un ajout peut attendre la fin, pour ne pas couper le cœur de la phrase.
  question-word-first: "Le mot interrogatif ouvre sa proposition : on sait tout de suite sur quoi porte la question."
  question-word-in-place: Le mot interrogatif ne passe pas en tête. Il reste à la place qu’occuperait la réponse.
  question-word-before-verb: Le mot interrogatif se place juste avant le verbe, là où tombe l’accent principal.
  question-particle-first: $1 ouvre la proposition et en fait une question.
  question-particle-last: $1, à la fin, marque la question. Les autres mots gardent leur ordre habituel.
  question-particle-after-focus: $1 marque la question et suit directement le mot sur lequel elle porte.
  negation-before-verb: Le mot négatif précède le verbe sur lequel il porte.
  negation-after-verb: Le mot négatif suit le verbe conjugué.
  negation-before-verb-in-subclause: Dans une subordonnée, le mot négatif se place avant le verbe.
  negation-before-denied: Le mot négatif se place juste avant l’élément sur lequel il porte.
  negation-after-denied: On nomme d’abord la chose ou la qualité, puis on la nie par le mot négatif.
  negation-first: Le mot négatif ouvre la proposition et nie ce qui suit.
  negation-last: Le mot négatif vient à la fin et nie ce qui précède.
  verb-after-negation: Le mot négatif vient d’abord, suivi du verbe sur lequel il porte.
  adverb-before-verb: Un petit mot qui limite ou nuance l’énoncé se place avant l’action ou la description.
  adverb-after-verb: Un petit mot qui limite ou nuance l’énoncé suit le verbe conjugué.
  comment-first: Un mot qui donne l’avis du locuteur sur tout l’énoncé peut se placer en tête.
  particle-first: $1 ouvre la proposition et annonce le type de message qui va suivre.
  particle-second: $1 ne peut pas ouvrir une proposition et se place après le premier mot ou groupe.
  particle-last: $1 vient à la fin et nuance tout ce qui précède.
  particle-before-focus: $1 se place juste avant les mots à mettre en relief. À une autre place, le sens change.
  particle-after-focus: $1 se place juste après les mots à mettre en relief. À une autre place, le sens change.
  marker-before-verb: $1 précède le verbe pour indiquer quand l’action a lieu ou à quel stade elle en est.
  marker-after-verb: $1 suit le verbe pour indiquer si l’action est achevée, en cours ou à venir.
  response-first: Une salutation, une réaction ou une réponse brève vient en tête, en dehors de la phrase qui suit.
  address-first: Nommer d’abord l’interlocuteur attire son attention. Le nom reste en dehors de la phrase elle-même.
  address-last: On peut ajouter le nom de l’interlocuteur à la fin, une fois le message terminé.
  courtesy-before-verb: La formule de politesse précède le verbe et adoucit d’emblée la demande.
  courtesy-last: Une formule de politesse placée à la fin rend toute la phrase courtoise.
  tag-last: Une petite question ajoutée à la fin invite l’interlocuteur à approuver.
  aside-after-phrase: Une incise suit les mots qu’elle commente. La phrase serait complète sans elle.
  fragment-alone: Une réponse brève ou une exclamation se passe de phrase complète. La situation fait le reste.
  linker-first: Le mot de liaison ouvre sa proposition et montre comment elle se rattache au reste.
  linker-last: Le mot de liaison ferme sa proposition et la rattache tout entière au reste de la phrase.
  linker-between-clauses: Ce mot se place entre deux propositions de même rang et les relie. Chacune garde son ordre.
  linker-opens-sentence: Un mot de liaison placé en tête rattache cette phrase à ce qui a été dit avant.
  linker-after-subject: Ce mot de liaison se place dans sa proposition, après la personne ou la chose dont on parle.
  linker-after-verb: Ce mot de liaison suit le verbe au lieu d’ouvrir la proposition.
  linker-before-verb: Ce mot de liaison précède l’action ou la description qu’il introduit.
  linker-takes-first-place: "$1 occupe la première place de sa proposition : le verbe vient donc juste après."
  correlative-opens-main: $1 reprend la proposition précédente et introduit ce qui en découle.
  relative-word-first: Le mot qui renvoie au nom ouvre la relative, quelle que soit sa fonction.
  opener-first: $1 ouvre sa proposition, quelle que soit sa fonction, et entraîne les mots qui s’y rattachent.
  relative-after-noun: On nomme d’abord la personne ou la chose. La proposition qui la décrit vient ensuite.
  relative-before-noun: Toute la relative vient d’abord, suivie du nom qu’elle décrit.
  clause-before-main: La proposition qui donne le contexte vient d’abord et amène l’idée principale.
  clause-after-main: L’idée principale vient d’abord, et cette proposition suit pour l’expliquer ou la compléter.
  content-before-verb: Ce qu’on dit, pense ou veut vient d’abord, suivi du verbe qui le rapporte.
  content-after-verb: Ce qu’on dit, pense ou veut suit le verbe qui l’introduit.
  quotative-after-quote: $1 ferme les paroles ou les pensées rapportées, comme un guillemet que l’on prononce.
  converb-before-main: Ce verbe ferme sa proposition sous une forme de liaison, signe que l’action principale reste à venir.
  infinitive-last: L’infinitif ferme son groupe, après tous les mots qui en dépendent.
  infinitive-first: Cette forme verbale n’a pas besoin de sujet propre. Elle ouvre son groupe, et les précisions suivent.
  reporting-verb-after-quote: Après une citation, le verbe de parole précède le nom de celui qui parle.
  subject-after-particle: Un verbe ne peut pas suivre directement $1. Le sujet vient d’abord, sous forme de nom ou de pronom accolé.
  adjective-before-noun: Le mot qui décrit se place avant le nom.
  adjective-after-noun: Le nom vient d’abord, suivi du mot qui le décrit.
  word-before-noun: $1 se place avant le nom concerné.
  word-after-noun: $1 se place après le nom concerné.
  word-before-word: Quand on les emploie ensemble, $1 vient avant $2.
  owner-before-thing: On nomme d’abord le possesseur, puis ce qui lui appartient.
  owner-after-thing: On nomme d’abord la chose, puis son possesseur.
  definite-known: $1 indique que l’interlocuteur sait de quelle personne ou de quelle chose il s’agit.
  indefinite-new: $1 introduit quelqu’un ou quelque chose que l’interlocuteur ne connaît pas encore.
  definite-ending: C’est une terminaison, et non un mot à part, qui montre qu’on parle d’une chose précise et connue.
  definite-for-general: Un nom qui désigne toute une catégorie, ou une idée en général, prend la forme définie.
  definite-repeated: Quand le nom est défini, le mot qui le décrit porte lui aussi la marque du défini.
  no-article: Le nom ne prend pas d’article quand il désigne un rôle, une matière ou une catégorie plutôt qu’une chose précise.
  partitive-amount: $1 indique une quantité indéterminée de quelque chose, et non sa totalité.
  article-agrees: L’article s’accorde avec son nom.
  adjective-agrees: Le mot qui décrit s’accorde avec la personne ou la chose décrite.
  adjective-ending-after: La terminaison de l’adjectif dépend de ce qui le précède, ici $1.
  adjective-is-verb: "Un adjectif peut à lui seul servir de verbe : le verbe « être » est donc inutile."
  word-agrees-with: $1 s’accorde avec $2 et change chaque fois que ce mot change.
  noun-gender: Le genre de $1 est $2, et les mots qui l’accompagnent doivent s’accorder.
  noun-class-agrees: Le nom $1 appartient à une classe, et les mots qui s’y rapportent prennent la marque de cette classe.
  things-plural-as-singular: Avec un pluriel qui désigne des choses et non des personnes, l’accord se fait au singulier.
  plural-form: "Il y en a plusieurs : le mot se met donc au pluriel."
  plural-with: $1 indique qu’il y en a plusieurs.
  word-never-changes: Dans cet emploi, $1 est invariable et ne s’accorde avec aucun mot.
  doubling: Répéter un mot peut exprimer la variété ou la répétition, ou encore renforcer ou atténuer son sens.
  singular-after-number: "Le nombre ou le mot de quantité dit déjà combien : le nom reste donc au singulier."
  number-takes-form: Avec $1, ce que l’on compte ou mesure prend la forme appelée $2.
  dual-for-two: Pour exactement deux personnes ou deux choses, il existe une forme à part, distincte du pluriel.
  classifier-needed: Pour compter ou désigner quelque chose, on ajoute un classificateur comme $1.
  classifier-for-noun: "Chaque type de chose a son classificateur : $1 va avec $2."
  preposition-takes-case: Après $1, le nom et les mots qui l’accompagnent prennent la forme appelée $2.
  postposition-takes-case: $1 suit le nom, qui prend la forme appelée $2.
  verb-takes-case: Le complément de $1 prend la forme appelée $2. Apprenez les deux ensemble.
  subject-case: Le sujet prend la forme appelée $1, qui indique sa fonction quelle que soit sa place.
  object-case: La personne ou la chose qui subit l’action prend la forme appelée $1.
  receiver-case: La personne à qui l’on donne, montre ou dit quelque chose prend la forme appelée $1.
  owner-case: Le possesseur prend la forme appelée $1.
  experiencer-case: La personne qui a un sentiment, un besoin ou un bien prend la forme appelée $1.
  complement-case: Avec ce verbe, ce que l’on est ou devient prend la forme appelée $1.
  location-case: Pour dire où une chose se trouve ou se passe, on emploie la forme appelée $1.
  destination-case: Pour dire où mène un déplacement, on emploie la forme appelée $1.
  source-case: Pour indiquer le point de départ ou la provenance, on emploie la forme appelée $1.
  means-case: L’outil, le moyen de transport ou la personne qui accompagne prend la forme appelée $1.
  time-case: Ce type d’expression de temps prend la forme appelée $1.
  negation-case: Dans une phrase négative, ce qui manque ou ce que l’on nie prend la forme appelée $1.
  address-form: Un nom ou un titre prend une forme spéciale quand on appelle la personne ou qu’on s’adresse à elle.
  specific-object-marked: L’objet porte une marque quand il s’agit d’une chose précise, et aucune quand il est quelconque.
  animate-object: L’objet ne porte pas la même marque selon qu’il désigne une personne ou un animal, ou bien une chose.
  whole-or-partial-object: La forme de l’objet indique si l’action le concerne tout entier, ou si elle est partielle ou inachevée.
  ergative-doer: Avec ce type de verbe, quand l’action est accomplie, celui qui agit porte une marque spéciale.
  topic-marker: $1 marque ce dont parle la phrase. La suite en dit quelque chose.
  subject-marker: "$1 marque le sujet : ce qui agit, existe ou est décrit."
  object-marker: "$1 marque l’objet : la personne ou la chose sur laquelle porte l’action."
  receiver-marker: $1 marque la personne à qui l’on destine quelque chose ou pour qui l’on agit.
  place-marker: $1 indique où se trouve quelqu’un ou quelque chose.
  action-place-marker: $1 indique où se déroule une action, et non simplement où se trouve une chose.
  destination-marker: $1 indique où mène un déplacement.
  source-marker: $1 indique le point de départ ou la provenance.
  time-marker: $1 indique le moment où quelque chose se passe.
  means-marker: $1 indique l’outil, le moyen de transport ou la méthode.
  position-noun: $1 désigne une position et s’ajoute à un nom pour préciser l’endroit.
  modifier-linker: $1 relie une description au mot qu’elle décrit.
  possession-with: $1 relie le possesseur à ce qui lui appartient.
  possessive-ending: Une terminaison ajoutée à la chose possédée indique à qui elle appartient.
  possessive-agrees: Le possessif s’accorde avec la chose possédée.
  own-possessive: Quand le possesseur est le sujet de la même proposition, on emploie $1.
  ezafe-link: Une voyelle de liaison ajoutée au nom le relie à la description ou au possesseur qui suit.
  construct-state: Deux noms s’enchaînent, la chose avant son possesseur. Seul le dernier peut prendre l’article.
  pronoun-in-word: Ici, le pronom est intégré à un autre mot au lieu d’être isolé.
  pronoun-repeats-noun: $1 renvoie à une personne ou à une chose nommée ailleurs dans la phrase. Cette construction emploie les deux.
  reflexive-verb: Dans ce sens, le verbe s’emploie avec $1, qui renvoie au sujet.
  inclusive-we: "Les deux signifient « nous » : $1 inclut l’interlocuteur, et $2 l’exclut."
  verb-agrees: Le verbe s’accorde avec son sujet.
  verb-agrees-gender: Cette forme verbale indique aussi le genre du sujet.
  verb-agrees-with-object: Dans cette construction, le verbe s’accorde avec l’objet, et non avec celui qui agit.
  verb-form-after: Après $1, le verbe prend la forme appelée $2.
  verb-form-before: Devant $1, le verbe prend la forme appelée $2.
  plain-verb-with: Le verbe qui accompagne $1 garde sa forme de base, sans aucun ajout.
  one-verb-changes: Un seul verbe du groupe indique la personne et le temps. L’autre garde une forme fixe.
  verb-linker: $1 relie un verbe au mot dont il dépend.
  auxiliary-forms-tense: L’auxiliaire $1 s’associe au verbe principal pour construire la forme appelée $2.
  auxiliary-choice: "Chaque verbe a son auxiliaire au passé : $1 se conjugue avec $2."
  helper-carries-tense: Les questions et les négations demandent l’auxiliaire $1, qui marque le temps à la place du verbe principal.
  negative-verb: "$1 est un verbe négatif : il sert à la fois de verbe et de négation."
  negative-in-verb: "La négation est intégrée au verbe : aucun mot à part n’est nécessaire."
  negative-concord: $1 ne suffit pas à nier. Le verbe doit lui aussi porter la négation.
  single-negative: "$1 rend déjà la proposition négative : on n’ajoute pas de seconde négation."
  split-verb: $1 est un seul verbe en deux parties, qui peuvent être séparées dans la phrase.
  light-verb: $1 s’associe à un autre mot pour former un seul verbe. C’est l’autre mot qui porte le sens.
  compound-verb-nuance: Après un autre verbe, $1 perd son sens propre et indique l’achèvement, la direction ou le bénéficiaire.
  perfective-for-whole: Cette forme verbale présente l’action comme un tout achevé.
  imperfective-for-ongoing: Cette forme verbale présente l’action comme en cours ou répétée, sans en envisager la fin.
  perfect-for-result: Cette forme évoque un fait passé qui compte encore maintenant.
  present-for-habit: Cette forme verbale exprime une habitude ou une vérité générale.
  present-for-future: Le présent sert de futur quand le reste de la phrase indique clairement le moment.
  present-for-continuing: Ce qui a commencé plus tôt et dure encore se met au présent.
  perfect-for-continuing: Ce qui a commencé plus tôt et dure encore se met au parfait, et non au présent.
  tense-matches-time: Le temps du verbe doit correspondre au moment indiqué par le reste de la phrase.
  new-situation: "$1 indique que la situation a changé : les choses ne sont plus comme avant."
  lasting-state: $1 exprime un état qui dure après l’action qui l’a produit.
  subjunctive-for-unreal: Le verbe prend une forme spéciale pour ce qui est voulu, mis en doute ou imaginé plutôt qu’affirmé.
  hearsay-form: Cette forme verbale indique qu’on a entendu dire ou déduit le fait, sans l’avoir vu.
  linking-verb-form: La forme $1 relie cette action au verbe suivant, qui marque le temps pour les deux.
  motion-verb-kind: Les verbes de mouvement varient selon le moyen utilisé et selon que le trajet est unique ou répété. Ici, il faut $1.
  actor-voice: Cette forme verbale met celui qui agit au centre de la phrase.
  object-voice: Cette forme verbale met au centre de la phrase la personne ou la chose qui subit l’action.
  transitive-pair: On emploie $1 quand la chose arrive toute seule, et $2 quand quelqu’un la provoque.
  be-for-identity: $1 relie une personne ou une chose à ce qu’elle est.
  be-for-state: $1 indique l’état d’une personne ou d’une chose, ou le lieu où elle est, plutôt que son identité.
  animate-or-thing: On emploie $1 pour les êtres animés et $2 pour les choses.
  vowel-harmony: La voyelle d’une terminaison ou d’une particule s’adapte aux voyelles qui la précèdent.
  form-by-next-sound: On choisit la forme $1 d’après le premier son du mot suivant.
  form-by-previous-sound: On choisit la forme $1 d’après le son qui la précède.
  stem-changes: "$1 change de radical, et pas seulement de terminaison : apprenez ses formes une à une."
  contraction: Quand $1 rencontre $2, les deux se fondent en un seul mot.
  polite-you: $1 sert à s’adresser à quelqu’un avec respect, comme à un inconnu ou à un aîné.
  polite-ending: $1 marque la politesse envers l’interlocuteur sans changer le sens.
  honorific-form: $1 marque le respect envers la personne dont on parle. Ne l’employez pas pour vous-même.
  humble-form: $1 sert à parler modestement de soi ou des siens, ce qui honore l’autre personne.
  kin-term-as-pronoun: On désigne chacun par un mot adapté à son âge et à la relation, ici $1.
  subject-in-verb: "La forme du verbe indique déjà la personne : on n’ajoute le pronom sujet que pour insister."
  left-unsaid: Ce que la situation rend évident reste sous-entendu.
  no-verb-be: Le verbe « être » est inutile ici. Il suffit de mettre les deux parties côte à côte.
  time-from-context: Le verbe ne varie pas selon le temps. Les mots de temps ou la situation indiquent le moment.
  impersonal-no-subject: "Cette phrase décrit une situation où personne n’agit : elle n’a donc pas de sujet."
  no-linker-needed: Les propositions sont simplement juxtaposées. Leur ordre et leur sens montrent ce qui les relie.
  verb-singular-before-subject: Placé avant son sujet, le verbe reste au singulier, même si le sujet est pluriel. Il ne s’accorde qu’en genre.
  number-opposite-gender: Les nombres de trois à dix prennent la terminaison du féminin avec un nom masculin, et la perdent avec un nom féminin.
  subjunctive-for-future: Après $1, un fait encore à venir se met au subjonctif, et non au présent ou au futur de l’indicatif.
  form-of-word: "Dans cet emploi, $1 a une forme particulière : $2."
  person-ending-on: Ici, la terminaison qui indique la personne s’ajoute à $1.
  subject-as-owner: Dans ce type de proposition, le sujet est marqué comme un possesseur, et le verbe prend la terminaison possessive correspondante.
  neutral-degree-word: Un adjectif seul suggère une comparaison. $1 en fait un simple constat et ne signifie pas forcément « très ».
  sums-up-before-verb: $1 reprend toutes les personnes, choses ou situations déjà citées et se place avant le verbe.
  result-reachable: Entre une action et son résultat, $1 indique si ce résultat peut être atteint.
  word-needed: Cette construction est incomplète sans $1.
  word-not-needed: "Les autres mots suffisent : $1 est de trop."
  fixed-pair: "$1 et $2 vont de pair : l’un appelle l’autre."
  fixed-expression: $1 est une expression figée. Apprenez-la d’un bloc, sans changer ses mots ni leur ordre.
  verb-takes-preposition: $1 se construit avec $2. Apprenez les deux ensemble.
  verb-takes-direct-object: $1 se construit avec un objet direct, sans mot de liaison.
  word-for-this-sense: Dans ce sens, il faut $1. Bien que proche, $2 s’emploie dans d’autres cas.
  form-needed: Cette construction demande la forme appelée $1.
  form-matches-speaker: Ce mot varie selon la personne qui parle, par exemple un homme ou une femme.
  form-matches-listener: "La forme dépend des personnes à qui l’on parle : leur genre, leur nombre et le degré de familiarité."
  negation-with: $1 met ce type de phrase à la forme négative.
  negation-around-verb: "La négation a deux parties : $1 se place avant le verbe, et $2 après."
  question-with: Ajouter $1 transforme une affirmation en question à laquelle on répond par oui ou par non.
  question-by-intonation: Une question peut garder l’ordre d’une affirmation. Seuls l’intonation ou le point d’interrogation la signalent.
  question-by-alternatives: On pose la question en associant la forme affirmative et la forme négative, comme dans $1.
  have-with: "$1 exprime la possession : le possesseur est le sujet, et la chose est l’objet."
  have-as-existence: Pour exprimer la possession, on dit avec $1 que la chose existe chez son possesseur ou pour lui.
  existence-with: $1 indique que quelque chose existe ou se trouve quelque part.
  absence-with: $1 indique qu’une chose n’est pas là, ou que quelqu’un ne l’a pas.
  like-with: Avec $1, la personne qui aime est le sujet, et ce qu’elle aime est l’objet.
  liked-thing-is-subject: Avec $1, le sujet est la chose qui plaît ou fait envie, et non la personne qui éprouve ce sentiment.
  want-with: $1 exprime ce que quelqu’un veut avoir ou faire.
  command-form: Pour dire à quelqu’un quoi faire, on emploie l’impératif. Inutile de nommer l’interlocuteur.
  negative-command-with: Pour dire à quelqu’un de ne pas faire quelque chose, on emploie $1.
  suggestion-with: $1 sert à proposer de faire quelque chose ensemble.
  ability-with: $1 indique que quelqu’un est capable de faire quelque chose.
  skill-or-possibility: On emploie $1 pour ce qu’on a appris à faire, et $2 pour ce que les circonstances permettent.
  past-with: $1 indique que l’action a déjà eu lieu.
  past-negation-with: Pour dire qu’une chose n’a pas eu lieu, on emploie $1.
  future-with: $1 indique que l’action est encore à venir.
  plan-with: $1 présente une action comme une intention.
  progressive-with: $1 indique que l’action est en cours au moment dont on parle.
  simple-form-for-progress: La forme verbale ordinaire vaut aussi pour une action en cours. Un mot de temps peut le préciser.
  adverb-with: $1 transforme une qualité en manière de faire.
  comparative-with: $1 indique que l’un possède une qualité à un plus haut degré que l’autre.
  than-with: $1 marque le point de comparaison.
  superlative-with: $1 désigne ce qui possède une qualité au plus haut degré.
  equality-with: $1 indique que deux personnes ou deux choses ont une qualité au même degré.
  necessity-with: $1 indique qu’il faut faire quelque chose.
  advice-with: $1 présente une action comme un conseil plutôt que comme une obligation.
  reason-with: $1 marque la cause. L’autre partie dit ce que cette cause explique.
  contrast-with: $1 relie deux idées quand la seconde va contre ce que la première laisse attendre.
  consequence-with: $1 mène d’un fait à sa conséquence.
  request-with: $1 transforme un ordre en demande polie.
  experience-with: $1 sert à dire si une chose est déjà arrivée dans la vie de quelqu’un.
  already-with: $1 indique qu’une chose a déjà eu lieu, peut-être plus tôt que prévu.
  still-with: $1 indique qu’une situation se prolonge sans changement.
  not-yet-with: On emploie $1 quand une chose n’a pas encore eu lieu, mais qu’on l’attend toujours.
  that-clause-with: $1 fait d’une phrase entière ce que quelqu’un dit, pense ou sait.
  when-with: $1 fait d’un événement le moment où un autre se produit.
  relative-with: $1 rattache une relative à un nom et aide à préciser de qui ou de quoi on parle.
  relative-word-form: Le pronom relatif s’accorde avec le nom décrit, mais son cas dépend de sa fonction dans la relative.
  relative-by-verb-form: La forme verbale $1 permet à toute une proposition de décrire un nom, sans pronom relatif.
  relative-correlative: $1 ouvre la relative, et $2 la reprend dans la principale.
  condition-with: $1 marque une condition réalisable. L’autre proposition en donne le résultat.
  unless-with: $1 marque le seul cas où l’affirmation principale ne vaudrait pas.
  as-long-as-with: $1 indique qu’une chose reste vraie tant qu’une autre l’est.
  background-and-event: $1 décrit ce qui était en cours, et $2 l’événement survenu pendant ce temps.
  before-with: "$1 marque l’action la plus tardive : le fait principal a lieu avant elle."
  after-with: $1 marque l’action achevée en premier. Le fait principal a lieu ensuite.
  purpose-with: "$1 marque le but de l’action : ce que l’on espère obtenir."
  purpose-for-other-with: "$1 marque un but qui a son propre sujet : quelqu’un agit pour qu’autre chose puisse se produire."
  reported-tense-shifts: Quand on rapporte des paroles passées, le verbe recule d’un cran dans le passé.
  reported-tense-stays: Les paroles rapportées gardent le temps employé à l’origine.
  indirect-question-with: $1 marque une question insérée dans une autre phrase.
  indirect-question-order: Une question insérée dans une phrase suit l’ordre d’une subordonnée, et non celui d’une question directe.
  ask-someone-with: $1 marque l’action que l’on demande à quelqu’un d’autre de faire.
  duration-with: $1 indique combien de temps dure quelque chose.
  since-with: $1 mesure le temps écoulé entre le début d’une chose et maintenant.
  past-habit-with: $1 exprime une habitude passée, qui a peut-être cessé.
  start-stop-with: $1 s’ajoute à une action pour dire qu’elle commence, continue ou s’arrête.
  become-with: $1 exprime le passage à un nouvel état.
  passive-with: Avec $1, la phrase dit ce que subit une personne ou une chose. L’auteur de l’action peut être omis.
  agent-with: $1 marque l’auteur de l’action quand la phrase est centrée sur ce qui la subit.
  people-in-general-with: $1 évoque ce que font les gens en général, sans nommer personne.
  possibility-with: $1 présente une chose comme possible, et non comme certaine.
  deduction-with: $1 marque une conclusion que le locuteur tire des indices.
  seeming-with: $1 exprime une impression sans la présenter comme un fait.
  too-much-with: $1 indique que quelque chose dépasse la juste mesure.
  enough-with: $1 indique que quelque chose atteint le niveau nécessaire.
  although-with: $1 admet un fait, malgré lequel l’affirmation principale reste vraie.
  unreal-condition-with: $1 marque une condition seulement imaginée, contraire à la réalité.
  unreal-result-with: $1 indique ce qui se passerait si les choses étaient différentes.
  past-form-for-unreal: Ici, la forme du passé marque un écart avec la réalité, et non un moment passé.
  wish-with: $1 exprime le souhait que les choses soient différentes.
  unreal-past-with: $1 imagine un passé qui n’a pas eu lieu et auquel on ne peut plus rien changer.
  should-have-with: $1 dit après coup ce qu’il aurait fallu faire, et sous-entend qu’il en a été autrement.
  have-done-with: $1 indique que le sujet fait faire le travail par quelqu’un d’autre.
  causative-with: $1 indique qu’une personne ou une chose en fait agir une autre.
  permission-with: $1 indique que quelqu’un a la permission de faire quelque chose.
  degree-result-with: $1 relie un degré élevé à la conséquence qu’il entraîne.
  the-more-with: $1 marque un changement, et $2 un autre qui suit le même rythme.
  in-step-with: $1 indique qu’une chose évolue au même rythme qu’une autre.
  earlier-past-with: $1 indique que le fait avait déjà eu lieu avant un autre moment du passé.
  as-soon-as-with: $1 indique qu’un événement en suit immédiatement un autre.
  until-with: $1 marque le moment jusqu’auquel quelque chose dure.
  empty-negative: Avec $1, le verbe prend une négation qui fait partie de la construction et ne nie rien.
  not-only-with: $1 annonce que le premier point n’est pas le seul, et $2 en ajoute un autre.
  either-or-with: $1 présente plusieurs possibilités, dont une doit être retenue.
  neither-nor-with: Avec $1, on écarte tour à tour chacune des possibilités citées.
  whose-with: $1 décrit une personne ou une chose par ce qui lui appartient.
  where-clause-with: $1 décrit un lieu par ce qui s’y passe.
  extra-information: Cette partie ajoute une information en passant. Elle n’est pas nécessaire pour savoir de qui ou de quoi on parle.
  instead-with: $1 marque ce à quoi on renonce au profit d’autre chose.
  without-doing-with: $1 marque une action qui n’a pas lieu, alors que l’action principale se produit.
  preference-with: $1 met deux possibilités en balance et indique celle que l’on préfère.
  hearsay-with: $1 rapporte ce que l’on dit ou croit, sans le garantir.
  demand-takes-form: "Ce que l’on recommande ou exige n’est pas encore un fait : le verbe prend donc la forme appelée $1."
  whereas-with: $1 met deux faits côte à côte pour montrer leur différence.
  despite-with: $1 marque un obstacle qui ne change rien au résultat.
  even-if-with: $1 envisage un cas et indique que le résultat resterait le même.
  single-out-with: "$1 met en relief un élément de la phrase : celui-là, et pas un autre."
  lead-up-with: La partie avec $1 crée une attente, et la suite de la phrase livre l’essentiel.
  no-matter-with: "$1 laisse ouvert le degré ou le choix : le résultat est le même dans tous les cas."
  whether-or-not-with: $1 couvre les deux possibilités et indique qu’aucune ne change le résultat.
  mixed-condition: La condition imagine un autre passé, et le résultat dit ce qu’il en serait aujourd’hui.
  past-deduction-with: $1 part de ce que l’on sait maintenant pour déduire ce qui a dû se passer.
  accompanying-with: $1 marque une action ou un état qui accompagne l’action principale.
  shared-subject: Cette courte proposition n’a pas de sujet propre. Elle partage celui du verbe principal.
  action-as-noun-with: $1 traite une action comme un nom, qui peut ainsi être sujet ou objet.
  formal-link-with: $1 est une façon soutenue d’indiquer le motif d’une affirmation ou ce qu’elle concerne.
  tendency-with: $1 indique qu’une chose arrive souvent, sans affirmer que c’est toujours le cas.
  partial-denial-with: $1 ne nie qu’une partie ou une interprétation de l’affirmation. Le reste peut être vrai.
  provided-with: "$1 pose une exigence : l’accord ne vaut que si elle est satisfaite."
  in-case-with: $1 marque une éventualité à laquelle mieux vaut se préparer.
  otherwise-with: $1 introduit ce qui arrivera si l’on ne fait pas ce qui vient d’être dit.
  only-after-with: $1 souligne qu’une chose se produit à ce moment-là, et pas avant.
  as-if-with: $1 compare la situation à une autre, seulement imaginée.
  just-as-with: "$1 établit un parallèle : ce qui vaut dans un cas vaut aussi dans l’autre."
  let-alone-with: "$1 relie deux cas : si l’un est déjà douteux, l’autre est hors de question."
  far-from-with: $1 rejette une description et suggère que le contraire est plus proche de la vérité.
  not-so-much-with: $1 compare deux descriptions et écarte l’une au profit de la plus juste.
  double-negative: Ici, deux négations s’annulent et donnent une affirmation prudente ou appuyée.
  understatement-with: $1 dit les choses avec retenue et laisse entendre bien davantage.
  rhetorical-question: Cette question n’attend pas de réponse. Elle affirme quelque chose en suggérant que la réponse va de soi.
  parallel-halves: Les deux moitiés sont construites de la même façon, ce qui fait ressortir les mots qui diffèrent.
  formal-duty-with: Dans les textes officiels, $1 énonce ce que quelqu’un est tenu de faire.
  formal-right-with: Dans les textes officiels, $1 énonce ce que quelqu’un a le droit de faire.
  remote-condition-with: $1 présente, dans un style soutenu, un cas peu probable mais possible.
  extent-with: $1 sert à dire dans quelle mesure une chose est vraie, et non si elle l’est.
  deny-inference-with: $1 admet un fait, mais rejette la conclusion que l’on pourrait en tirer.
  soften-with: $1 rend une affirmation moins directe et laisse une place à l’avis de l’autre.
  tactful-refusal-with: $1 présente un refus comme fait à regret ou dicté par les circonstances, et non par la mauvaise volonté.
  literary-form: $1 appartient à la langue soutenue ou littéraire. La langue courante emploie une forme plus simple.
  foreshadow-with: $1 part d’un moment du passé pour annoncer ce qui allait suivre.
  nested-clauses: Une proposition est emboîtée dans une autre. Elle garde son ordre et forme un seul bloc dans la plus grande.
  were-it-not-with: $1 imagine l’absence d’une chose pour montrer qu’elle a fait toute la différence.
  on-the-verge-with: $1 nous place juste avant le moment où quelque chose se produit.
  nearly-with: $1 indique qu’une chose a failli se produire.
  repeat-left-out: On omet les mots qui ne seraient qu’une répétition. L’autre moitié de la phrase permet de les rétablir.
  stand-in-word: $1 remplace des mots déjà dits et évite de les répéter.
  former-latter-with: $1 renvoie au premier des deux éléments cités, et $2 au second.
  respectively-with: "$1 associe deux listes dans l’ordre : le premier avec le premier, le second avec le second."
  concede-return-with: $1 concède un point, et $2 ramène à ce que le locuteur veut vraiment dire.
  all-the-more-with: $1 indique qu’une raison particulière renforce encore quelque chose.
  verb-partner-position: "Un préfixe ou un mot qui fait corps avec le verbe se place normalement juste avant lui. Avec une négation, un mot mis en relief ou un ordre, il passe derrière."
  verb-marks-definite-object: "Le verbe a deux séries de terminaisons, l’une pour un objet défini, l’autre quand l’objet est indéfini ou absent."
  verb-after-clitics: "Les petits mots non accentués prennent d’abord leur place fixe, et le verbe vient après eux."
