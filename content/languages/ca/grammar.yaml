labels:
  DEFINITE: el, la
  INDEFINITE: un, una
  SINGULAR: singular
  PLURAL: plural
  DUAL: dual
  MASCULINE: masculí
  FEMININE: femení
  NEUTER: neutre
  COMMON_GENDER: gènere comú
  ANIMATE: animat
  INANIMATE: inanimat
  NOUN_CLASS: classe nominal
  CLASSIFIER: classificador
  FIRST_PERSON: primera persona
  SECOND_PERSON: segona persona
  THIRD_PERSON: tercera persona
  INCLUSIVE: amb l'oient
  EXCLUSIVE: sense l'oient
  SUBJECT: subjecte
  OBJECT: objecte
  TOPIC: tema
  FOCUS: focus
  EMPHASIS: èmfasi
  CONTRAST: contrast
  NOMINATIVE: nominatiu
  ACCUSATIVE: acusatiu
  GENITIVE: genitiu
  DATIVE: datiu
  INSTRUMENTAL: instrumental
  LOCATIVE: locatiu
  PREPOSITIONAL: preposicional
  ABLATIVE: ablatiu
  VOCATIVE: vocatiu
  PARTITIVE: partitiu
  ERGATIVE: marca d'agent
  OBLIQUE: oblic
  COMITATIVE: juntament amb
  ABESSIVE: sense
  INESSIVE: a dins
  ELATIVE: des de dins
  ILLATIVE: cap a dins
  ADESSIVE: a, vora
  ALLATIVE: cap a
  SUPERESSIVE: a sobre
  SUBLATIVE: cap a sobre
  DELATIVE: de, sobre
  ESSIVE: com a
  TRANSLATIVE: transformació
  TERMINATIVE: fins a
  POSSESSIVE: possessiu
  CONSTRUCT: nom enllaçat
  EZAFE: vocal d'enllaç
  PRESENT: present
  PAST: passat
  FUTURE: futur
  PERFECT: perfet
  PAST_PERFECT: plusquamperfet
  IMPERFECT: imperfet
  AORIST: passat simple
  PROGRESSIVE: en curs
  HABITUAL: habitual
  PERFECTIVE: acció acabada
  IMPERFECTIVE: durada o repetició
  EXPERIENTIAL: experiència viscuda
  RESULTATIVE: resultat
  DURATIVE: estat durador
  CHANGE_OF_STATE: situació nova
  DIRECTIONAL: direcció
  INDICATIVE: indicatiu
  SUBJUNCTIVE: subjuntiu
  CONDITIONAL: condicional
  IMPERATIVE: imperatiu
  JUSSIVE: jussiu
  OPTATIVE: desig
  VOLITIONAL: intenció
  NECESSITATIVE: necessitat
  POTENTIAL: capacitat
  EVIDENTIAL: sentit o deduït
  PRESUMPTIVE: suposició
  INFINITIVE: infinitiu
  SUPINE: supí
  STEM: radical
  PARTICIPLE: participi
  GERUND: gerundi
  CONVERB: forma verbal d'enllaç
  VERBAL_NOUN: nom d'acció
  ATTRIBUTIVE: forma adjectiva
  ADVERBIAL: forma adverbial
  PASSIVE: passiva
  CAUSATIVE: fer o deixar
  REFLEXIVE: reflexiu
  RECIPROCAL: recíproc
  APPLICATIVE: per a algú
  ACTOR_VOICE: agent destacat
  OBJECT_VOICE: objecte destacat
  LOCATIVE_VOICE: destinació destacada
  COMPARATIVE: comparatiu
  SUPERLATIVE: superlatiu
  FAMILIAR: informal
  POLITE: formal
  HONORIFIC: de respecte
  HUMBLE: de modèstia
  SOFTENER: atenuador
  QUESTION: pregunta
  RELATIVE: que, el qual
  LINKER: enllaç
  QUOTATIVE: marca de citació
  NOMINALIZER: forma un nom
  NEGATIVE: negació
  AUXILIARY: verb auxiliar
  COPULA: ser, estar
  PLACEHOLDER: mot buit
  IMPERSONAL: impersonal
  PARTICLE: partícula
  PART: l'altra part
notes:
  subject-first: El subjecte sol obrir l'oració, i així se sap de seguida de qui o de què es parla.
  subject-before-verb: "El subjecte va davant del verb: primer qui o què, i després què fa."
  subject-after-verb-second: Quan un altre element obre la frase, el verb es queda en segon lloc i el subjecte passa al darrere.
  subject-after-verb: Primer es diu el verb, i després el subjecte aclareix de qui o de què es parla.
  subject-after-verb-in-question: En una pregunta, el subjecte passa darrere del verb, o darrere de l'auxiliar si n'hi ha.
  subject-before-complement: Primer s'anomena la persona o la cosa, i després es diu què és o com és.
  subject-after-complement: Primer va la descripció, i després la persona o la cosa descrita.
  new-subject-last: Un subjecte que és nou per a l'oient es deixa per al final.
  existing-thing-after-verb: Per dir que hi ha una cosa, primer s'anuncia amb el verb i després s'anomena.
  placeholder-subject: $1 ocupa el lloc del subjecte al costat del verb, però no designa res.
  verb-after-subject: "El verb segueix el subjecte: primer qui o què, i després què fa o què és."
  verb-second: En una oració principal, el verb ocupa el segon lloc, sigui quin sigui el primer element.
  verb-last: El verb tanca l'oració. Qui, què, on i quan es diuen abans.
  verb-last-after: Després de $1, el verb es deixa per al final de l'oració.
  verb-last-in-subclause: En una oració que depèn d'una altra, el verb va al final.
  verb-first: "El verb sol obrir l'oració: primer què passa, i després qui hi intervé."
  verb-first-no-subject: Aquí el subjecte no es diu, i per això l'oració pot començar directament pel verb.
  verb-first-after-clause: L'oració inicial ocupa el primer lloc, de manera que el verb principal va just després.
  verb-first-in-question: Començar pel verb indica una pregunta que es respon amb un sí o un no.
  verb-first-in-command: Una ordre comença pel verb, i així l'oient sap de seguida què ha de fer.
  verb-after-question-word: Primer va l'interrogatiu, i tot seguit el verb.
  verb-after-opener: L'element inicial marca el punt de partida, i després el verb diu què passa.
  verb-after-linker: L'enllaç obre l'oració, i el verb ve després, com en una afirmació normal.
  verb-before-object: Primer va el verb, i després les paraules que en completen el sentit.
  verb-after-object: Primer van les paraules que completen el sentit del verb, i després el verb.
  verb-before-clause: El verb va primer i dona pas a l'oració que completa la idea.
  verb-before-new-subject: Quan la frase presenta algú o alguna cosa per primer cop, el verb va al davant i ho introdueix.
  verb-before-subject-after: Quan l'oració comença amb $1, el verb passa davant del subjecte.
  verb-first-in-condition: Posar el verb al principi marca l'oració com a condició, sense que calgui cap enllaç.
  verb-after-experiencer: Primer va la persona que sent, necessita o té alguna cosa, i després el verb.
  second-verb-last: Només la primera part del verb va cap al principi. La resta va al final de l'oració.
  second-verb-follows: El primer verb va al davant, i la part que en completa el sentit ve després.
  helper-before-verb: L'auxiliar va davant del verb que expressa l'acció.
  helper-after-verb: Primer es diu l'acció. L'auxiliar ve després i hi afegeix temps, capacitat, necessitat o actitud.
  main-verb-before-helper: El verb que expressa l'acció va davant de l'auxiliar.
  verbs-together: Les parts del verb van juntes i funcionen com una unitat.
  verbs-in-time-order: "Els verbs encadenats segueixen l'ordre dels fets: el que passa primer es diu primer."
  result-after-verb: Primer va l'acció, i després la paraula que n'indica el resultat o la direcció.
  object-after-verb: "L'objecte segueix el verb: primer l'acció, i després qui o què la rep."
  object-before-verb: "L'objecte va davant del verb: primer qui o què rep l'acció, i després l'acció."
  object-between-verbs: Les dues parts del verb formen un marc, i l'objecte va a dins.
  object-after-subject: Qui actua se sol dir abans que la persona o la cosa afectada.
  object-after-receiver: Primer es diu qui rep, i després què rep.
  object-before-receiver: Primer es diu què es dona, i després a qui o a què va destinat.
  object-before-verb-with: $1 porta l'objecte davant del verb, que després diu què se'n fa.
  receiver-before-object: El destinatari va abans d'allò que es dona, s'ensenya o es diu.
  receiver-after-object: Primer es diu la cosa, i després la persona a qui va destinada.
  receiver-after-verb: La persona a qui s'adreça l'acció va darrere del verb.
  receiver-before-verb: La persona a qui s'adreça l'acció va davant del verb.
  pronoun-before-verb: Un pronom feble va davant del verb, fins i tot quan un nom aniria al darrere.
  pronoun-attached-after-verb: Amb aquesta forma verbal, el pronom feble va darrere del verb i s'hi enganxa.
  pronoun-early: Un pronom curt designa una cosa ja coneguda, i per això va abans de la informació nova.
  clitic-second: Les paraules curtes i àtones no poden obrir l'oració. Van just després de la primera paraula o del primer element.
  clitic-cluster: Les paraules curtes i àtones es recolzen en la paraula anterior i segueixen un ordre fix.
  complement-after-verb: Allò que algú o alguna cosa és, o esdevé, va darrere del verb.
  complement-before-verb: Allò que algú o alguna cosa és, o esdevé, va davant del verb.
  complement-after-subject: La descripció va darrere de la persona o la cosa de què parla.
  complement-first: La descripció obre l'oració, perquè és el més important que es vol dir.
  complement-after-object: Primer es diu l'objecte, i després què és, què esdevé o com s'anomena.
  topic-first: La frase presenta primer el tema, i després en diu alguna cosa.
  topic-before-comment: El tema va abans del que se'n diu, encara que primer hi hagi altres paraules que situïn l'escena.
  subject-after-topic: El tema fixa el marc, i després el subjecte diu qui o què hi compta.
  focus-before-verb: Just davant del verb hi va la informació nova o més important.
  verb-after-focus: El verb va just després de les paraules que porten l'èmfasi.
  focus-last: El que ja se sap va al principi, i la part nova o important es deixa per al final.
  emphasis-first: Posar un element al principi li dona relleu o l'oposa a un altre.
  experiencer-first: La persona que sent, necessita o té alguna cosa va al principi, tot i que no és el subjecte gramatical.
  experiencer-before-verb: La persona afectada va abans de la paraula que diu què sent, què necessita o què té.
  experiencer-after-verb: Primer va el sentiment, la necessitat o l'estat, i després la persona afectada.
  thing-after-experiencer: Primer es diu la persona, i després allò que té, que li agrada o que necessita.
  doer-after-verb: Qui fa l'acció va darrere del verb, encara que la frase parli d'una altra cosa.
  doer-before-verb: Qui fa l'acció va davant del verb, encara que no en sigui el subjecte gramatical.
  time-first: Una expressió de temps pot obrir l'oració i situar tot el que ve després.
  time-before-verb: Primer es diu quan, i després què passa o com estan les coses.
  time-after-verb: El temps va darrere del verb, si no és que s'avança per situar l'escena.
  time-after-subject: El temps es diu aviat, just després de la persona o la cosa de què es parla.
  time-before-place: Quan hi són tots dos, el temps sol anar abans del lloc.
  frequency-before-verb: Les paraules curtes com «sempre», «ja» o «encara» van davant del verb principal.
  frequency-after-verb: Les paraules curtes com «sovint», «mai» o «encara» van darrere del verb conjugat.
  duration-after-verb: Quant dura una cosa o quantes vegades passa es diu després del verb.
  place-first: Un lloc pot obrir l'oració i situar el que hi ha o el que hi passa.
  place-after-verb: Primer va el verb, i després el lloc diu on, cap a on o d'on.
  place-before-verb: On, cap a on o d'on es diu abans del verb.
  place-before-time: "El lloc sol anar abans del temps: primer on, i després quan."
  place-after-subject: Primer s'anomena la persona o la cosa, i després es diu on.
  destination-after-verb: El lloc on algú o alguna cosa va a parar segueix el verb, com a resultat de l'acció.
  manner-after-verb: Primer es diu l'acció, i després com, per què, quant o amb qui.
  manner-before-verb: Com, per què, quant o amb qui es diu abans del verb.
  manner-after-object: El verb i l'objecte van junts, i les circumstàncies venen després.
  manner-after-subject: Com que el verb s'omet, les paraules que diuen com van just darrere del subjecte.
  manner-first: Una causa o una circumstància pot obrir l'oració, com a rerefons del que segueix.
  detail-before-description: Les paraules que graduen o precisen una descripció van al davant.
  detail-after-description: Primer va la descripció, i després les paraules que la graduen o la precisen.
  detail-between-verbs: Els detalls de l'acció van dins del marc que formen les dues parts del verb.
  coverb-before-verb: El grup amb $1 prepara el terreny, i per això va abans de l'acció o la descripció principal.
  standard-before-adjective: Primer es diu amb què es compara, i després la qualitat comparada.
  standard-after-adjective: Primer es diu la qualitat, i després amb què es compara.
  comparison-first: Quan dues coses canvien alhora, cada meitat comença amb les paraules que diuen més o menys.
  long-phrase-last: Un element llarg o un afegit es pot deixar per al final, i així el nucli de la frase no se separa.
  question-word-first: L'interrogatiu obre l'oració, i així se sap de seguida què es pregunta.
  question-word-in-place: L'interrogatiu no passa al principi. Es queda on aniria la resposta.
  question-word-before-verb: L'interrogatiu va just davant del verb, on recau l'èmfasi.
  question-particle-first: $1 obre l'oració i la converteix en pregunta.
  question-particle-last: $1 al final marca una pregunta. Les altres paraules mantenen l'ordre habitual.
  question-particle-after-focus: $1 forma una pregunta i va just darrere de la paraula per la qual es pregunta.
  negation-before-verb: La negació va davant del verb que nega.
  negation-after-verb: La negació va darrere del verb conjugat.
  negation-before-verb-in-subclause: En una oració que depèn d'una altra, la negació passa davant del verb.
  negation-before-denied: La negació va just davant de la part que nega.
  negation-after-denied: Primer es diu la cosa o la qualitat, i després la paraula que la nega.
  negation-first: La negació obre l'oració i nega el que segueix.
  negation-last: La negació va al final i nega el que s'ha dit abans.
  verb-after-negation: Primer va la negació, i després el verb negat.
  adverb-before-verb: Una paraula curta que limita o matisa l'afirmació va davant de l'acció o la descripció.
  adverb-after-verb: Una paraula curta que limita o matisa l'afirmació va darrere del verb conjugat.
  comment-first: Una paraula que expressa com veu el parlant tota l'afirmació pot anar al davant.
  particle-first: $1 obre l'oració i anuncia quina mena de missatge ve.
  particle-second: $1 no pot obrir l'oració. Va darrere de la primera paraula o del primer element.
  particle-last: $1 va al final i matisa tot el que s'ha dit abans.
  particle-before-focus: $1 va just davant de les paraules que destaca. Si canvia de lloc, canvia el sentit.
  particle-after-focus: $1 va just darrere de les paraules que destaca. Si canvia de lloc, canvia el sentit.
  marker-before-verb: $1 va davant del verb per indicar quan passa l'acció o en quin punt es troba.
  marker-after-verb: $1 va darrere del verb per indicar si l'acció s'ha acabat, està en curs o encara ha de venir.
  response-first: Una salutació, una reacció o una resposta curta va al principi, fora de la frase que segueix.
  address-first: Dir primer el nom de l'oient li crida l'atenció. El nom queda fora de la frase.
  address-last: El nom de l'oient es pot afegir al final, un cop acabat el missatge.
  courtesy-before-verb: La fórmula de cortesia va davant del verb i suavitza la petició des del principi.
  courtesy-last: Una fórmula de cortesia al final fa més amable tota la frase.
  tag-last: Una pregunta curta al final convida l'oient a estar-hi d'acord.
  aside-after-phrase: Un incís va darrere de les paraules que comenta. La frase seria completa encara que no hi fos.
  fragment-alone: Una resposta curta o una exclamació no necessita una frase sencera. La situació hi posa la resta.
  linker-first: L'enllaç obre l'oració i mostra com es relaciona amb la resta.
  linker-last: L'enllaç tanca l'oració i la lliga sencera a la resta de la frase.
  linker-between-clauses: Aquesta paraula uneix dues oracions del mateix nivell i va entremig. Cadascuna manté el seu ordre.
  linker-opens-sentence: Un enllaç al principi lliga aquesta afirmació amb el que s'ha dit abans.
  linker-after-subject: Aquest enllaç va dins de l'oració, darrere de la persona o la cosa de què es parla.
  linker-after-verb: Aquest enllaç va darrere del verb en lloc d'obrir l'oració.
  linker-before-verb: Aquest enllaç va davant de l'acció o la descripció que introdueix.
  linker-takes-first-place: $1 ocupa el primer lloc de l'oració, de manera que el verb va just després.
  correlative-opens-main: $1 reprèn l'oració anterior i introdueix el que se'n deriva.
  relative-word-first: La paraula que remet al nom obre l'oració de relatiu, hi faci la funció que hi faci.
  opener-first: $1 obre l'oració, hi faci la funció que hi faci, i s'emporta les paraules que l'acompanyen.
  relative-after-noun: Primer s'anomena la persona o la cosa. L'oració que la descriu va després.
  relative-before-noun: Primer va tota l'oració descriptiva, i després el nom descrit.
  clause-before-main: L'oració que dona el context va primer i prepara la idea principal.
  clause-after-main: Primer va la idea principal, i després aquesta oració l'explica o la completa.
  content-before-verb: Primer va el que es diu, es pensa o es vol, i després el verb que ho presenta.
  content-after-verb: El que es diu, es pensa o es vol va darrere del verb que ho introdueix.
  quotative-after-quote: $1 tanca les paraules o els pensaments citats, com unes cometes dites en veu alta.
  converb-before-main: Aquest verb tanca l'oració amb una forma d'enllaç, que avisa que l'acció principal encara ha de venir.
  infinitive-last: L'infinitiu tanca el seu grup, darrere de totes les paraules que en depenen.
  infinitive-first: Aquesta forma verbal no necessita subjecte propi. Obre el seu grup, i els detalls venen després.
  reporting-verb-after-quote: Després d'una citació, el verb de dir va davant de qui parla.
  subject-after-particle: $1 no pot anar just davant d'un verb. Primer hi va el subjecte, en forma de nom o de pronom enganxat.
  verb-after-clitics: Primer van les paraules curtes i àtones, al seu lloc fix, i després el verb.
  adjective-before-noun: L'adjectiu va davant del nom.
  adjective-after-noun: Primer va el nom, i després la paraula que el descriu.
  word-before-noun: $1 va davant del nom que acompanya.
  word-after-noun: $1 va darrere del nom que acompanya.
  word-before-word: Quan es combinen, $1 va abans que $2.
  owner-before-thing: Primer es diu el posseïdor, i després el que li pertany.
  owner-after-thing: Primer es diu la cosa, i després de qui és.
  definite-known: $1 indica que l'oient pot saber de quina persona o cosa es parla.
  indefinite-new: $1 presenta algú o alguna cosa que l'oient encara no coneix.
  definite-ending: És una terminació, i no una paraula a part, el que indica que es parla d'una cosa concreta i coneguda.
  definite-for-general: Un nom que designa tota una classe de coses, o una idea en general, va en forma definida.
  definite-repeated: Quan el nom és definit, la paraula que el descriu també porta la marca de definit.
  no-article: El nom no porta article quan designa un ofici, una matèria o una classe, i no una cosa concreta.
  partitive-amount: $1 indica una quantitat indeterminada d'una cosa, i no la totalitat.
  article-agrees: L'article canvia de forma per concordar amb el nom.
  adjective-agrees: L'adjectiu canvia de forma per concordar amb la persona o la cosa que descriu.
  adjective-ending-after: La terminació de l'adjectiu depèn del que té al davant, en aquest cas $1.
  adjective-is-verb: L'adjectiu pot fer de verb tot sol, i per això no necessita el verb ser.
  word-agrees-with: $1 concorda amb $2, i canvia sempre que canvia aquesta paraula.
  noun-gender: El gènere de $1 és $2, i les paraules que l'acompanyen hi han de concordar.
  noun-class-agrees: El nom $1 pertany a una classe, i les paraules que s'hi refereixen porten la marca d'aquesta classe.
  things-plural-as-singular: Amb un plural de coses, i no de persones, les paraules que hi concorden es queden en singular.
  plural-form: Com que n'hi ha més d'un, la paraula va en plural.
  plural-with: $1 indica que n'hi ha més d'un.
  word-never-changes: En aquest ús, $1 té una sola forma i no concorda amb cap altra paraula.
  doubling: Dir una paraula dues vegades pot indicar varietat o repetició, o bé reforçar-ne o suavitzar-ne el sentit.
  singular-after-number: El numeral o la paraula de quantitat ja diu quants n'hi ha, i per això el nom es queda en singular.
  number-takes-form: Amb $1, allò que es compta o es mesura pren la forma anomenada $2.
  dual-for-two: Per a exactament dues persones o coses hi ha una forma pròpia, diferent del plural.
  classifier-needed: Per comptar o assenyalar una cosa cal afegir-hi un classificador, com ara $1.
  classifier-for-noun: "Cada mena de cosa té el seu classificador: $1 va amb $2."
  preposition-takes-case: Després de $1, el nom i les paraules que l'acompanyen prenen la forma anomenada $2.
  postposition-takes-case: $1 va darrere del nom, i aquest nom pren la forma anomenada $2.
  verb-takes-case: La persona o la cosa que completa $1 pren la forma anomenada $2. Aprèn-ho tot junt.
  subject-case: El subjecte pren la forma anomenada $1, que en mostra la funció vagi on vagi.
  object-case: La persona o la cosa que rep l'acció pren la forma anomenada $1.
  receiver-case: La persona a qui es dona, s'ensenya o es diu alguna cosa pren la forma anomenada $1.
  owner-case: El posseïdor pren la forma anomenada $1.
  experiencer-case: La persona que sent, necessita o té alguna cosa pren la forma anomenada $1.
  complement-case: Amb aquest verb, allò que algú és o esdevé pren la forma anomenada $1.
  location-case: Per dir on és o on passa una cosa, es fa servir la forma anomenada $1.
  destination-case: Per dir cap a on va un moviment, es fa servir la forma anomenada $1.
  source-case: Per dir on comença o d'on ve una cosa, es fa servir la forma anomenada $1.
  means-case: L'eina, el transport o la companyia amb què es fa una cosa pren la forma anomenada $1.
  time-case: Aquesta mena d'expressió de temps pren la forma anomenada $1.
  negation-case: En una frase negativa, allò que falta o que es nega pren la forma anomenada $1.
  address-form: Un nom o un tractament pren una forma especial quan es crida algú o se li parla.
  specific-object-marked: L'objecte porta marca quan se'n vol dir un de concret, i no en porta quan pot ser qualsevol.
  animate-object: L'objecte es marca de manera diferent si és una persona o un animal que si és una cosa.
  whole-or-partial-object: La forma de l'objecte mostra si l'acció l'afecta del tot o si és parcial o inacabada.
  ergative-doer: Amb aquesta mena de verb i una acció acabada, qui actua porta una marca especial.
  topic-marker: $1 marca el tema de la frase. La resta en diu alguna cosa.
  subject-marker: "$1 marca el subjecte: qui actua, existeix o és descrit."
  object-marker: "$1 marca l'objecte: la persona o la cosa que rep l'acció."
  receiver-marker: $1 marca la persona a qui va destinada una cosa o per a qui es fa.
  place-marker: $1 marca on és algú o alguna cosa.
  action-place-marker: $1 marca on té lloc una acció, i no simplement on és una cosa.
  destination-marker: $1 marca cap a on va un moviment.
  source-marker: $1 marca on comença o d'on ve una cosa.
  time-marker: $1 marca el moment en què passa una cosa.
  means-marker: $1 marca l'eina, el transport o el mètode que es fa servir.
  position-noun: $1 designa una posició i s'ajunta a un nom per dir on és exactament una cosa.
  modifier-linker: $1 lliga una descripció a la paraula descrita.
  possession-with: $1 relaciona el posseïdor amb el que li pertany.
  possessive-ending: Una terminació a la cosa posseïda indica de qui és.
  possessive-agrees: El possessiu concorda amb la cosa posseïda.
  own-possessive: Quan el posseïdor és el subjecte de la mateixa oració, es fa servir $1.
  ezafe-link: Una vocal d'enllaç lliga el nom a la descripció o al posseïdor que el segueix.
  construct-state: Dos noms formen una cadena, primer la cosa i després el posseïdor. Només l'últim pot portar article.
  pronoun-in-word: Aquí el pronom va integrat en una altra paraula, en lloc d'anar sol.
  pronoun-repeats-noun: $1 remet a algú o alguna cosa que també surt en un altre punt de la frase. Aquesta construcció els fa servir tots dos.
  reflexive-verb: En aquest sentit, el verb va amb $1, que remet al subjecte.
  inclusive-we: "Totes dues formes designen el grup de qui parla: $1 inclou l'oient, i $2 l'exclou."
  verb-agrees: El verb canvia de forma per concordar amb el subjecte.
  verb-agrees-gender: Aquesta forma verbal també mostra el gènere del subjecte.
  verb-agrees-with-object: En aquesta construcció, el verb concorda amb la cosa afectada, no amb qui actua.
  verb-form-after: Després de $1, el verb pren la forma anomenada $2.
  verb-form-before: Davant de $1, el verb pren la forma anomenada $2.
  plain-verb-with: El verb que va amb $1 es queda en la forma bàsica, sense cap afegit.
  one-verb-changes: Només un verb del grup indica la persona i el temps. L'altre manté una forma fixa.
  verb-linker: $1 uneix un verb a la paraula de la qual depèn.
  auxiliary-forms-tense: L'auxiliar $1 s'ajunta al verb principal per fer la forma anomenada $2.
  auxiliary-choice: "Cada verb té el seu auxiliar per al passat: $1 va amb $2."
  helper-carries-tense: Les preguntes i les negacions necessiten l'auxiliar $1, que indica el temps en lloc del verb principal.
  negative-verb: "$1 és un verb negatiu: fa de verb i nega alhora."
  negative-in-verb: La negació va integrada al verb, i per això no cal cap altra paraula.
  negative-concord: Amb $1 no n'hi ha prou per negar. El verb també ha d'anar en negatiu.
  single-negative: $1 ja fa negativa l'oració, i per això no s'hi afegeix cap altra negació.
  split-verb: $1 és un sol verb amb dues parts, que poden anar separades a la frase.
  light-verb: $1 s'ajunta amb una altra paraula per formar un sol verb. El significat l'aporta l'altra paraula.
  compound-verb-nuance: Darrere d'un altre verb, $1 perd el significat propi i indica l'acabament, la direcció o qui se'n beneficia.
  perfective-for-whole: Aquesta forma verbal presenta l'acció com un tot únic i acabat.
  imperfective-for-ongoing: Aquesta forma verbal presenta l'acció en curs o repetida, sense fixar-se en el final.
  perfect-for-result: Aquesta forma parla d'una cosa que ha passat i que encara compta ara.
  present-for-habit: Aquesta forma verbal diu què passa habitualment o què és cert en general.
  present-for-future: El present serveix de futur quan la resta de la frase deixa clar el moment.
  present-for-continuing: Una cosa que va començar abans i encara dura va en present.
  perfect-for-continuing: Una cosa que va començar abans i encara dura va en perfet, no en present.
  tense-matches-time: El temps del verb ha d'encaixar amb el moment que indica la resta de la frase.
  new-situation: "$1 indica que la situació ha canviat: ara les coses no són com abans."
  lasting-state: $1 indica un estat que continua després de l'acció que l'ha causat.
  subjunctive-for-unreal: El verb pren una forma especial per a allò que es vol, es posa en dubte o s'imagina, i que no s'afirma com un fet.
  hearsay-form: Aquesta forma verbal indica que el parlant ho ha sentit a dir o ho ha deduït, però no ho ha vist.
  linking-verb-form: La forma $1 enllaça aquesta acció amb el verb següent, que indica el temps de tots dos.
  motion-verb-kind: Els verbs de moviment varien segons com es viatja, o segons si es fa un trajecte o més d'un. Aquí cal $1.
  actor-voice: Aquesta forma verbal posa al centre de la frase qui fa l'acció.
  object-voice: Aquesta forma verbal posa al centre de la frase la persona o la cosa afectada.
  transitive-pair: $1 serveix per a una cosa que passa tota sola, i $2, per a quan algú la provoca.
  be-for-identity: $1 serveix per dir qui és algú o què és una cosa.
  be-for-state: $1 diu com està o on és algú o alguna cosa, i no pas què és.
  animate-or-thing: Es fa servir $1 per als éssers vius i $2 per a les coses.
  vowel-harmony: La vocal d'una terminació o d'una partícula canvia per adaptar-se a les vocals anteriors.
  form-by-next-sound: La forma $1 es tria segons el primer so de la paraula següent.
  form-by-previous-sound: La forma $1 es tria segons el so que té just al davant.
  stem-changes: $1 canvia per dins, no només al final, i cal aprendre'n les formes una per una.
  contraction: Quan $1 es troba amb $2, es fonen en una sola paraula.
  polite-you: $1 serveix per adreçar-se a algú amb respecte, com ara un desconegut o una persona gran.
  polite-ending: $1 mostra cortesia envers l'oient sense canviar el significat.
  honorific-form: $1 mostra respecte per la persona de qui es parla. No ho facis servir per parlar de tu.
  humble-form: $1 parla amb modèstia d'un mateix o dels seus, i així honora l'altra persona.
  kin-term-as-pronoun: A cadascú se li parla amb una paraula adequada a l'edat i a la relació, en aquest cas $1.
  subject-in-verb: La forma del verb ja indica de qui es parla, i el pronom subjecte només s'hi afegeix per fer èmfasi.
  left-unsaid: Allò que la situació ja deixa clar no es diu.
  no-verb-be: Aquí no cal el verb ser. N'hi ha prou de posar les dues parts de costat.
  time-from-context: El verb no canvia segons el temps. Les expressions de temps o la situació indiquen quan passa.
  impersonal-no-subject: Aquesta frase descriu una situació en què no actua ningú, i per això no té subjecte.
  no-linker-needed: Les oracions van simplement de costat. L'ordre i el sentit mostren com es relacionen.
  verb-singular-before-subject: Un verb que va davant del subjecte es queda en singular, encara que el subjecte sigui plural. Només hi concorda en gènere.
  number-opposite-gender: Els numerals del tres al deu porten la terminació femenina amb un nom masculí, i la perden amb un de femení.
  subjunctive-for-future: Després de $1, un fet que encara ha de passar va en subjuntiu, no en present ni en futur d'indicatiu.
  form-of-word: "$1 té una forma pròpia per a aquest ús: $2."
  person-ending-on: Aquí la terminació que indica la persona s'afegeix a $1.
  subject-as-owner: En aquesta mena d'oració, el subjecte es marca com un posseïdor, i el verb porta la terminació possessiva corresponent.
  neutral-degree-word: Un adjectiu tot sol suggereix una comparació. $1 en fa una afirmació neutra, i no sempre vol dir «molt».
  sums-up-before-verb: $1 aplega totes les persones, coses o casos esmentats abans, i va davant del verb.
  result-reachable: Entre una acció i el seu resultat, $1 diu si aquest resultat es pot aconseguir.
  verb-partner-position: Un prefix o una paraula que forma una unitat amb el verb sol anar just al davant. Una negació, una paraula emfàtica o una ordre l'envia al darrere.
  verb-marks-definite-object: "El verb té dues sèries de terminacions: una per a l'objecte definit, i una per a qualsevol altre objecte o per a quan no n'hi ha."
  word-needed: Aquesta construcció és incompleta sense $1.
  word-not-needed: Les altres paraules ja fan la feina, i per tant $1 hi sobra.
  fixed-pair: "$1 i $2 van en parella: l'un demana l'altre."
  fixed-expression: $1 és una expressió fixa. Aprèn-la sencera, sense canviar-ne les paraules ni l'ordre.
  verb-takes-preposition: $1 s'uneix al seu complement amb $2. Aprèn-ho tot junt.
  verb-takes-direct-object: $1 porta l'objecte directament, sense cap enllaç entremig.
  word-for-this-sense: Per a aquest sentit cal $1. $2 s'hi assembla, però es fa servir en altres situacions.
  form-needed: Aquesta construcció demana la forma anomenada $1.
  form-matches-speaker: Aquesta paraula depèn de qui parla, per exemple de si és un home o una dona.
  form-matches-listener: "La forma s'ha d'ajustar a qui escolta: al gènere, al nombre i al grau de confiança."
  negation-with: $1 fa negativa aquesta mena de frase.
  negation-around-verb: "La negació té dues parts: $1 va davant del verb, i $2, al darrere."
  question-with: Afegir $1 converteix una afirmació en una pregunta de sí o no.
  question-by-intonation: Una pregunta pot mantenir l'ordre d'una afirmació. Només la distingeixen l'entonació o l'interrogant.
  question-by-alternatives: Es pregunta dient juntes la forma afirmativa i la negativa, com a $1.
  have-with: "$1 diu que algú té una cosa: el posseïdor és el subjecte, i la cosa, l'objecte."
  have-as-existence: Per expressar possessió, es diu amb $1 que la cosa existeix per al posseïdor o al seu costat.
  existence-with: $1 diu que una cosa existeix o és en un lloc.
  absence-with: $1 diu que una cosa no hi és, o que algú no la té.
  like-with: Amb $1, el subjecte és la persona, i allò que li agrada és l'objecte.
  liked-thing-is-subject: Amb $1, el subjecte és la cosa que agrada o que es vol, no la persona que ho sent.
  want-with: $1 diu què vol tenir o fer algú.
  command-form: Per dir a algú què ha de fer, es fa servir l'imperatiu. No cal anomenar l'oient.
  negative-command-with: Per dir a algú que no faci una cosa, es fa servir $1.
  suggestion-with: $1 proposa fer una cosa plegats.
  ability-with: $1 diu que algú és capaç de fer una cosa.
  skill-or-possibility: $1 serveix per a una habilitat apresa, i $2, per al que permeten les circumstàncies.
  past-with: $1 indica que l'acció ja ha passat.
  past-negation-with: Per dir que una cosa no va passar, es fa servir $1.
  future-with: $1 indica que l'acció encara ha de passar.
  plan-with: $1 presenta una acció com una cosa que algú té la intenció de fer.
  progressive-with: $1 indica que l'acció està en curs en el moment de què es parla.
  simple-form-for-progress: La forma normal del verb també serveix per a una acció en curs. Una expressió de temps ho pot aclarir.
  adverb-with: $1 converteix una qualitat en una manera de fer les coses.
  comparative-with: $1 indica que algú o alguna cosa té una qualitat en un grau més alt.
  than-with: $1 marca amb què es compara una cosa.
  superlative-with: $1 destaca qui o què té una qualitat en el grau més alt.
  equality-with: $1 diu que dues persones o coses tenen una qualitat en el mateix grau.
  necessity-with: $1 diu que una cosa s'ha de fer.
  advice-with: $1 presenta una acció com una bona idea, més que com un deure.
  reason-with: $1 marca la causa. L'altra part diu què explica aquesta causa.
  contrast-with: $1 uneix dues idees quan la segona va en contra del que fa pensar la primera.
  consequence-with: $1 porta d'un fet a la seva conseqüència.
  request-with: $1 converteix una ordre en una petició cortesa.
  experience-with: $1 parla de si una cosa ha passat alguna vegada a la vida d'algú.
  already-with: $1 diu que una cosa ja ha passat, potser abans del que s'esperava.
  still-with: $1 diu que una situació continua igual.
  not-yet-with: $1 es fa servir quan una cosa encara no ha passat, però s'espera que passi.
  that-clause-with: $1 converteix tota una afirmació en allò que algú diu, pensa o sap.
  when-with: $1 fa d'un fet el moment en què en passa un altre.
  relative-with: $1 lliga una oració descriptiva a un nom i ajuda a saber de quin es parla.
  relative-word-form: El pronom relatiu concorda amb el nom descrit, però pren el cas segons la funció que fa a la seva oració.
  relative-by-verb-form: La forma verbal $1 permet que tota una oració descrigui un nom, sense pronom relatiu.
  relative-correlative: $1 obre una oració descriptiva, i $2 hi remet des de l'oració principal.
  condition-with: $1 marca una condició que es pot complir de debò. L'altra oració en dona el resultat.
  unless-with: $1 marca l'únic cas en què l'afirmació principal no es compliria.
  as-long-as-with: $1 diu que una cosa val mentre se'n compleixi una altra.
  background-and-event: $1 indica què estava passant, i $2, el fet que es va produir mentrestant.
  before-with: "$1 marca l'acció posterior: el fet principal passa abans."
  after-with: $1 marca l'acció que s'acaba primer. El fet principal ve després.
  purpose-with: "$1 marca la finalitat de l'acció: l'objectiu que algú vol aconseguir."
  purpose-for-other-with: "$1 marca una finalitat amb subjecte propi: algú actua perquè pugui passar una altra cosa."
  reported-tense-shifts: Quan s'explica el que algú va dir, el verb fa un pas enrere cap al passat.
  reported-tense-stays: Les paraules referides mantenen el temps verbal que va fer servir qui les va dir.
  indirect-question-with: $1 marca una pregunta inclosa dins d'una altra frase.
  indirect-question-order: Una pregunta dins d'una altra frase s'ordena com qualsevol subordinada, no com una pregunta directa.
  ask-someone-with: $1 marca l'acció que es demana o es mana a algú altre.
  duration-with: $1 marca quant dura una cosa.
  since-with: $1 compta el temps des que una cosa va començar fins ara.
  past-habit-with: $1 diu què passava habitualment abans, i potser ja no passa.
  start-stop-with: $1 s'ajunta a una acció per dir que comença, continua o s'atura.
  become-with: $1 indica el pas a un estat nou.
  passive-with: Amb $1, la frase parla del que es fa a algú o a alguna cosa. No cal dir qui ho fa.
  agent-with: $1 marca qui fa l'acció quan la frase parla de qui la rep.
  people-in-general-with: $1 parla del que fa la gent en general, sense anomenar ningú.
  possibility-with: $1 presenta una cosa com a possible, no com a segura.
  deduction-with: $1 marca una conclusió que el parlant treu dels indicis.
  seeming-with: $1 expressa una impressió sense presentar-la com un fet.
  too-much-with: $1 diu que una cosa passa de la mida justa.
  enough-with: $1 diu que una cosa arriba a la mida necessària.
  although-with: $1 admet un fet, malgrat el qual l'afirmació principal es manté.
  unreal-condition-with: $1 marca una condició només imaginada, que no correspon a la realitat.
  unreal-result-with: $1 indica què passaria si les coses fossin diferents.
  past-form-for-unreal: Aquí la forma de passat indica distància respecte de la realitat, i no temps passat.
  wish-with: $1 expressa el desig que les coses siguin d'una altra manera.
  unreal-past-with: $1 imagina un passat que no va existir i que ja no es pot canviar.
  should-have-with: $1 diu què hauria calgut fer, i dona a entendre que les coses van anar d'una altra manera.
  have-done-with: $1 indica que el subjecte encarrega la feina i que la fa algú altre.
  causative-with: $1 indica que una persona o una cosa en fa actuar una altra.
  permission-with: $1 indica que algú té permís per fer una cosa.
  degree-result-with: $1 relaciona un grau alt d'una cosa amb la conseqüència que té.
  the-more-with: $1 marca un canvi, i $2 en marca un altre que avança al mateix ritme.
  in-step-with: $1 indica que una cosa canvia al mateix ritme que una altra.
  earlier-past-with: $1 indica que això ja havia passat abans d'un altre moment del passat.
  as-soon-as-with: $1 indica que un fet en segueix un altre immediatament.
  until-with: $1 marca el punt fins al qual dura una cosa.
  empty-negative: Amb $1, el verb porta una negació que és pròpia de la construcció i que no nega res.
  not-only-with: $1 diu que el primer punt no ho és tot, i $2 n'hi afegeix un altre.
  either-or-with: $1 presenta alternatives, de les quals se n'ha de complir una.
  neither-nor-with: Amb $1 es descarten una per una totes les possibilitats esmentades.
  whose-with: $1 descriu una persona o una cosa a través d'allò que li pertany.
  where-clause-with: $1 descriu un lloc a través del que hi passa.
  extra-information: Aquesta part afegeix una dada de passada. No cal per saber de qui o de què es parla.
  instead-with: $1 marca allò que es deixa de banda a favor d'una altra cosa.
  without-doing-with: $1 marca una acció que no es fa mentre es fa la principal.
  preference-with: $1 compara dues opcions i indica quina es prefereix.
  hearsay-with: $1 transmet el que es diu o es creu, sense garantir-ho.
  demand-takes-form: El que es recomana o s'exigeix encara no és un fet, i per això el verb pren la forma anomenada $1.
  whereas-with: $1 posa dos fets de costat per mostrar en què es diferencien.
  despite-with: $1 marca un obstacle que no canvia el resultat.
  even-if-with: $1 imagina un cas i diu que el resultat seria el mateix.
  single-out-with: "$1 destaca una part de la frase: aquesta i cap altra."
  lead-up-with: La part amb $1 crea una expectativa, i la resta de la frase aporta la idea clau.
  no-matter-with: "$1 deixa obert el grau o la tria: el resultat és el mateix en tots els casos."
  whether-or-not-with: $1 abraça totes dues possibilitats i diu que cap no canvia el resultat.
  mixed-condition: La condició imagina un passat diferent, i el resultat diu com serien les coses ara.
  past-deduction-with: $1 parteix del que se sap ara per deduir què devia passar abans.
  accompanying-with: $1 marca una acció o un estat que acompanya l'acció principal.
  shared-subject: Aquesta oració curta no té subjecte propi. Comparteix el del verb principal.
  action-as-noun-with: $1 tracta una acció com un nom, i així pot fer de subjecte o d'objecte.
  formal-link-with: $1 és una manera formal d'indicar el fonament d'una afirmació o l'assumpte de què tracta.
  tendency-with: $1 diu que una cosa passa sovint, sense afirmar que passi sempre.
  partial-denial-with: $1 nega només una part d'una afirmació, o una manera d'entendre-la. La resta pot ser certa.
  provided-with: "$1 posa un requisit: l'acord només val si es compleix."
  in-case-with: $1 marca una cosa que podria passar i que convé preveure.
  otherwise-with: $1 introdueix què passarà si no es fa el que s'acaba de dir.
  only-after-with: $1 remarca que una cosa passa en aquell moment, i no abans.
  as-if-with: $1 compara la situació amb una altra de només imaginada.
  just-as-with: "$1 estableix un paral·lelisme: el que val en un cas també val en l'altre."
  let-alone-with: "$1 uneix dos casos: si l'un ja és dubtós, l'altre és impensable."
  far-from-with: $1 rebutja una descripció i suggereix que la contrària s'acosta més a la veritat.
  not-so-much-with: $1 compara dues descripcions i en descarta una a favor de la més precisa.
  double-negative: Aquí dues negacions s'anul·len i donen una afirmació prudent o intencionada.
  understatement-with: $1 ho diu amb contenció i deixa que l'oient entengui una cosa molt més forta.
  rhetorical-question: Aquesta pregunta no espera resposta. Afirma una idea donant a entendre que la resposta és evident.
  parallel-halves: Les dues meitats es construeixen igual, i així ressalten les paraules que canvien.
  formal-duty-with: En textos formals, $1 estableix què està obligat a fer algú.
  formal-right-with: En textos formals, $1 estableix què té dret a fer algú.
  remote-condition-with: $1 planteja formalment un cas poc probable, però possible.
  extent-with: $1 parla de fins a quin punt és certa una cosa, i no de si ho és.
  deny-inference-with: $1 accepta un fet, però rebutja la conclusió que algú en podria treure.
  soften-with: $1 fa menys directa una afirmació i deixa lloc a l'opinió de l'altre.
  tactful-refusal-with: $1 presenta una negativa com una cosa que sap greu o que imposen les circumstàncies, i no com a falta de ganes.
  literary-form: $1 pertany a la llengua formal o literària. En la parla de cada dia es fa servir una forma més senzilla.
  foreshadow-with: $1 anticipa, des d'un moment del passat, el que encara havia de venir.
  nested-clauses: Una oració va dins d'una altra. Cadascuna manté el seu ordre i funciona com una sola peça de la més gran.
  were-it-not-with: $1 imagina que falta una cosa, per mostrar que ha estat decisiva.
  on-the-verge-with: $1 ens situa just abans que passi una cosa.
  nearly-with: $1 diu que una cosa va estar a punt de passar, però no va passar.
  repeat-left-out: Les paraules que només es repetirien s'ometen. L'oient les recupera de l'altra meitat.
  stand-in-word: $1 substitueix paraules ja dites, i així no cal repetir-les.
  former-latter-with: $1 remet a la primera de dues coses esmentades, i $2, a la segona.
  respectively-with: "$1 aparella dues llistes per ordre: el primer amb el primer i el segon amb el segon."
  concede-return-with: $1 admet un punt, i $2 torna al que el parlant vol dir de debò.
  all-the-more-with: $1 diu que un motiu concret fa una cosa encara més intensa del que seria.
