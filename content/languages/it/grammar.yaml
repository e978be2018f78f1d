labels:
  DEFINITE: il, la
  INDEFINITE: un, una
  SINGULAR: singolare
  PLURAL: plurale
  DUAL: duale
  MASCULINE: maschile
  FEMININE: femminile
  NEUTER: neutro
  COMMON_GENDER: genere comune
  ANIMATE: animato
  INANIMATE: inanimato
  NOUN_CLASS: classe nominale
  CLASSIFIER: classificatore
  FIRST_PERSON: prima persona
  SECOND_PERSON: seconda persona
  THIRD_PERSON: terza persona
  INCLUSIVE: compreso chi ascolta
  EXCLUSIVE: escluso chi ascolta
  SUBJECT: soggetto
  OBJECT: oggetto
  TOPIC: tema
  FOCUS: in rilievo
  EMPHASIS: enfasi
  CONTRAST: contrasto
  NOMINATIVE: nominativo
  ACCUSATIVE: accusativo
  GENITIVE: genitivo
  DATIVE: dativo
  INSTRUMENTAL: strumentale
  LOCATIVE: locativo
  PREPOSITIONAL: prepositivo
  ABLATIVE: ablativo
  VOCATIVE: vocativo
  PARTITIVE: partitivo
  ERGATIVE: forma dell'agente
  OBLIQUE: obliquo
  COMITATIVE: insieme a
  ABESSIVE: senza
  INESSIVE: dentro
  ELATIVE: da dentro
  ILLATIVE: verso l'interno
  ADESSIVE: su, presso
  ALLATIVE: a, verso
  SUPERESSIVE: sopra
  SUBLATIVE: fin sopra
  DELATIVE: da sopra, circa
  ESSIVE: in qualità di
  TRANSLATIVE: trasformazione
  TERMINATIVE: fino a
  POSSESSIVE: possessivo
  CONSTRUCT: stato costrutto
  EZAFE: vocale di legame
  PRESENT: presente
  PAST: passato
  FUTURE: futuro
  PERFECT: perfetto
  PAST_PERFECT: trapassato
  IMPERFECT: imperfetto
  AORIST: passato semplice
  PROGRESSIVE: in corso
  HABITUAL: abituale
  PERFECTIVE: azione compiuta
  IMPERFECTIVE: durata o ripetizione
  EXPERIENTIAL: esperienza passata
  RESULTATIVE: risultato
  DURATIVE: stato che dura
  CHANGE_OF_STATE: situazione nuova
  DIRECTIONAL: direzione
  INDICATIVE: indicativo
  SUBJUNCTIVE: congiuntivo
  CONDITIONAL: condizionale
  IMPERATIVE: imperativo
  JUSSIVE: iussivo
  OPTATIVE: desiderio
  VOLITIONAL: intenzione
  NECESSITATIVE: necessità
  POTENTIAL: capacità
  EVIDENTIAL: riferito o dedotto
  PRESUMPTIVE: supposizione
  INFINITIVE: infinito
  SUPINE: supino
  STEM: radice
  PARTICIPLE: participio
  GERUND: gerundio
  CONVERB: forma di collegamento
  VERBAL_NOUN: nome d'azione
  ATTRIBUTIVE: forma attributiva
  ADVERBIAL: forma avverbiale
  PASSIVE: passivo
  CAUSATIVE: far fare
  REFLEXIVE: riflessivo
  RECIPROCAL: a vicenda
  APPLICATIVE: fatto per qualcuno
  ACTOR_VOICE: agente in rilievo
  OBJECT_VOICE: oggetto in rilievo
  LOCATIVE_VOICE: meta in rilievo
  COMPARATIVE: più
  SUPERLATIVE: il più
  FAMILIAR: informale
  POLITE: di cortesia
  HONORIFIC: onorifico
  HUMBLE: umile
  SOFTENER: attenuazione
  QUESTION: domanda
  RELATIVE: che, il quale
  LINKER: parola di legame
  QUOTATIVE: citazione
  NOMINALIZER: forma un nome
  NEGATIVE: negazione
  AUXILIARY: ausiliare
  COPULA: essere
  PLACEHOLDER: riempitivo
  IMPERSONAL: impersonale
  PARTICLE: particella
  PART: altra parte

notes:
  subject-first: Di norma il soggetto apre la frase, così si capisce subito di chi o di che cosa si parla.
  subject-before-verb: "Il soggetto precede il verbo: prima si dice chi, poi che cosa fa."
  subject-after-verb-second: Se la frase comincia con un altro elemento, il verbo resta al secondo posto e il soggetto lo segue.
  subject-after-verb: Prima viene il verbo, poi il soggetto, che dice di chi o di che cosa si parla.
  subject-after-verb-in-question: Nelle domande il soggetto va dopo il verbo, o dopo l'ausiliare se c'è.
  subject-before-complement: Prima si nomina la persona o la cosa, poi si dice che cos'è o com'è.
  subject-after-complement: Prima viene la descrizione, poi la persona o la cosa descritta.
  new-subject-last: Un soggetto che per chi ascolta è una novità si lascia alla fine.
  existing-thing-after-verb: Per dire che una cosa c'è, prima la si annuncia con il verbo e poi la si nomina.
  placeholder-subject: $1 occupa il posto del soggetto accanto al verbo, ma di per sé non indica nulla.
  verb-after-subject: "Il verbo segue il soggetto: prima si dice chi, poi che cosa fa o che cos'è."
  verb-second: Nella frase principale il verbo sta al secondo posto, qualunque sia il primo elemento.
  verb-last: Il verbo chiude la frase. Chi, che cosa, dove e quando vengono tutti prima.
  verb-last-after: Dopo $1 il verbo va in fondo alla sua frase.
  verb-last-in-subclause: In una frase che dipende da un'altra, il verbo va alla fine.
  verb-first: "Di norma il verbo apre la frase: prima che cosa succede, poi chi è coinvolto."
  verb-first-no-subject: Qui il soggetto non è espresso, quindi la frase può cominciare direttamente con il verbo.
  verb-first-after-clause: La frase iniziale occupa il primo posto, quindi il verbo principale viene subito dopo.
  verb-first-in-question: Il verbo all'inizio segnala una domanda a cui si risponde sì o no.
  verb-first-in-command: Un comando comincia con il verbo, così chi ascolta sa subito che cosa fare.
  verb-after-question-word: Prima viene l'espressione interrogativa, e subito dopo il verbo.
  verb-after-opener: Il primo elemento fa da punto di partenza, poi il verbo dice che cosa succede.
  verb-after-linker: Il connettivo apre la frase, e il verbo segue come in una normale affermazione.
  verb-before-object: Prima viene il verbo, poi le parole che ne completano il senso.
  verb-after-object: Prima vengono le parole che completano il senso del verbo, poi il verbo.
  verb-before-clause: Il verbo viene prima e introduce la frase che completa il pensiero.
  verb-before-new-subject: Quando la frase presenta qualcuno o qualcosa di nuovo, il verbo viene prima e lo introduce.
  verb-before-subject-after: Quando la frase comincia con $1, il verbo passa davanti al soggetto.
  verb-first-in-condition: Il verbo all'inizio indica che la frase è una condizione, senza bisogno di congiunzioni.
  verb-after-experiencer: Prima viene la persona che prova o possiede qualcosa, o ne ha bisogno, poi il verbo.
  second-verb-last: Solo la prima parte del verbo sta verso l'inizio. Il resto va in fondo alla frase.
  second-verb-follows: Il primo verbo fa da guida, e la parte che ne completa il senso viene dopo.
  helper-before-verb: L'ausiliare precede il verbo che indica l'azione.
  helper-after-verb: Prima si nomina l'azione. L'ausiliare segue e aggiunge tempo, capacità, necessità o atteggiamento.
  main-verb-before-helper: Il verbo che indica l'azione precede l'ausiliare.
  verbs-together: Le parti del verbo stanno vicine e formano un blocco unico.
  verbs-in-time-order: "I verbi in serie seguono l'ordine dei fatti: ciò che accade prima si dice prima."
  result-after-verb: Prima viene l'azione, poi la parola che ne indica il risultato o la direzione.
  object-after-verb: "L'oggetto segue il verbo: prima l'azione, poi la persona o la cosa su cui ricade."
  object-before-verb: "L'oggetto precede il verbo: prima la persona o la cosa interessata, poi l'azione."
  object-between-verbs: Le due parti del verbo formano una cornice, e l'oggetto sta in mezzo.
  object-after-subject: Di norma chi compie l'azione si nomina prima della persona o della cosa che la subisce.
  object-after-receiver: Prima si dice chi riceve, poi che cosa riceve.
  object-before-receiver: Prima si nomina ciò che viene dato, poi a chi o a che cosa va.
  object-before-verb-with: $1 porta l'oggetto davanti al verbo, che poi dice che cosa se ne fa.
  receiver-before-object: Chi riceve si nomina prima della cosa data, mostrata o detta.
  receiver-after-object: Prima si nomina la cosa, poi la persona a cui è destinata.
  receiver-after-verb: La persona a cui è rivolta l'azione viene dopo il verbo.
  receiver-before-verb: La persona a cui è rivolta l'azione si nomina prima del verbo.
  pronoun-before-verb: Un pronome breve e atono va davanti al verbo, anche dove un nome lo seguirebbe.
  pronoun-attached-after-verb: Con questa forma verbale il pronome breve segue il verbo e vi si appoggia.
  pronoun-early: Un pronome breve indica qualcosa di già noto, perciò precede le informazioni nuove.
  clitic-second: Le parole brevi e atone non possono aprire la frase. Vanno subito dopo la prima parola o il primo elemento.
  clitic-cluster: Le parole brevi e atone si appoggiano a quella precedente e si dispongono in un ordine fisso.
  complement-after-verb: Ciò che qualcuno o qualcosa è, o diventa, si dice dopo il verbo.
  complement-before-verb: Ciò che qualcuno o qualcosa è, o diventa, si dice prima del verbo.
  complement-after-subject: La descrizione segue la persona o la cosa a cui si riferisce.
  complement-first: La descrizione apre la frase, perché è la cosa principale che si vuole dire.
  complement-after-object: Prima si nomina l'oggetto, poi si dice che cos'è, che cosa diventa o come viene chiamato.
  topic-first: La frase prima nomina ciò di cui parla, poi ne dice qualcosa.
  topic-before-comment: Il tema precede ciò che se ne dice, anche quando altre parole inquadrano prima la situazione.
  subject-after-topic: Il tema fa da cornice, poi il soggetto indica chi o che cosa conta al suo interno.
  focus-before-verb: Subito prima del verbo sta l'informazione nuova o più importante.
  verb-after-focus: Il verbo viene subito dopo le parole messe più in rilievo.
  focus-last: Ciò che è già noto viene prima, e la parte nuova o importante si lascia alla fine.
  emphasis-first: Portare un elemento all'inizio gli dà risalto o lo contrappone a qualcos'altro.
  experiencer-first: Chi prova o possiede qualcosa, o ne ha bisogno, viene per primo, anche se non è il soggetto grammaticale.
  experiencer-before-verb: La persona interessata si nomina prima della parola che esprime la sensazione, il bisogno o il possesso.
  experiencer-after-verb: Prima viene la sensazione, il bisogno o lo stato, poi la persona interessata.
  thing-after-experiencer: Prima si nomina la persona, poi ciò che ha, che le piace o che le serve.
  doer-after-verb: Chi compie l'azione viene dopo il verbo, anche quando la frase parla di qualcos'altro.
  doer-before-verb: Chi compie l'azione precede il verbo, anche senza esserne il soggetto grammaticale.
  time-first: Un'espressione di tempo può aprire la frase e inquadrare tutto ciò che segue.
  time-before-verb: Prima si dice quando, poi che cosa succede o come stanno le cose.
  time-after-verb: L'espressione di tempo segue il verbo, a meno che non venga anticipata per inquadrare la situazione.
  time-after-subject: L'espressione di tempo viene subito dopo la persona o la cosa di cui si parla.
  time-before-place: Quando ci sono entrambi, di norma il tempo precede il luogo.
  frequency-before-verb: Le parole brevi che dicono quanto spesso accade qualcosa, o se è già accaduto, precedono il verbo principale.
  frequency-after-verb: Le parole brevi che dicono quanto spesso accade qualcosa, o se è già accaduto, seguono il verbo coniugato.
  duration-after-verb: Per quanto tempo o quante volte accade qualcosa si dice dopo il verbo.
  place-first: Un luogo può aprire la frase e fare da sfondo a ciò che vi si trova o vi accade.
  place-after-verb: Prima viene il verbo, poi il luogo, che dice dove, verso dove o da dove.
  place-before-verb: Dove, verso dove o da dove si dice prima del verbo.
  place-before-time: "Di norma il luogo precede il tempo: prima dove, poi quando."
  place-after-subject: Prima si nomina la persona o la cosa, poi si dice dove.
  destination-after-verb: Il luogo in cui qualcuno o qualcosa va a finire segue il verbo, come risultato dell'azione.
  manner-after-verb: Prima si nomina l'azione, poi si aggiunge come, perché, quanto o con chi.
  manner-before-verb: Come, perché, quanto o con chi si dice prima del verbo.
  manner-after-object: Il verbo e il suo oggetto restano uniti, e le circostanze vengono dopo.
  manner-after-subject: Se il verbo è sottinteso, le parole che dicono come seguono direttamente il soggetto.
  manner-first: Una causa o una circostanza può aprire la frase e fare da sfondo a ciò che segue.
  detail-before-description: Le parole che misurano o precisano una descrizione la precedono.
  detail-after-description: Prima viene la descrizione, poi le parole che la misurano o la precisano.
  detail-between-verbs: I dettagli dell'azione stanno dentro la cornice formata dalle due parti del verbo.
  coverb-before-verb: Il gruppo con $1 prepara il terreno, perciò precede l'azione o la descrizione principale.
  standard-before-adjective: Prima si nomina il termine di paragone, poi la qualità messa a confronto.
  standard-after-adjective: Prima si nomina la qualità, poi il termine di paragone.
  comparison-first: Quando due cose cambiano insieme, ogni metà della frase comincia con le parole che indicano il più o il meno.
  long-phrase-last: Un elemento lungo o un'aggiunta può andare alla fine, così il nucleo della frase resta unito.
  question-word-first: La parola interrogativa apre la frase, così si capisce subito che cosa viene chiesto.
  question-word-in-place: La parola interrogativa non si sposta all'inizio. Sta dove starebbe la risposta.
  question-word-before-verb: La parola interrogativa sta subito prima del verbo, dove cade l'accento della frase.
  question-particle-first: $1 apre la frase e la trasforma in una domanda.
  question-particle-last: $1 alla fine segnala una domanda. Le altre parole restano nel solito ordine.
  question-particle-after-focus: $1 forma una domanda e sta subito dopo la parola su cui si chiede.
  negation-before-verb: La negazione precede il verbo a cui si riferisce.
  negation-after-verb: La negazione segue il verbo coniugato.
  negation-before-verb-in-subclause: In una frase che dipende da un'altra, la negazione va davanti al verbo.
  negation-before-denied: La negazione sta subito prima della parte negata.
  negation-after-denied: Prima si nomina la cosa o la qualità, poi viene la negazione.
  negation-first: La negazione apre la frase e vale per ciò che segue.
  negation-last: La negazione sta alla fine e vale per ciò che è stato detto prima.
  verb-after-negation: Prima viene la negazione, poi il verbo negato.
  adverb-before-verb: Una parola breve che limita o sfuma l'affermazione precede l'azione o la descrizione.
  adverb-after-verb: Una parola breve che limita o sfuma l'affermazione segue il verbo coniugato.
  comment-first: Una parola che esprime il giudizio di chi parla su tutta la frase può stare all'inizio.
  particle-first: $1 apre la frase e annuncia che tipo di messaggio sta arrivando.
  particle-second: $1 non può aprire la frase. Segue la prima parola o il primo elemento.
  particle-last: $1 sta alla fine e dà una sfumatura a tutto ciò che precede.
  particle-before-focus: $1 sta subito prima delle parole che mette in rilievo. Se si sposta, il senso cambia.
  particle-after-focus: $1 sta subito dopo le parole che mette in rilievo. Se si sposta, il senso cambia.
  marker-before-verb: $1 precede il verbo e indica quando avviene l'azione o a che punto è.
  marker-after-verb: $1 segue il verbo e indica se l'azione è conclusa, in corso o ancora futura.
  response-first: Un saluto, una reazione o una risposta breve sta all'inizio, fuori dalla frase che segue.
  address-first: Chiamare subito per nome chi ascolta attira la sua attenzione. Il nome resta fuori dalla frase vera e propria.
  address-last: Il nome di chi ascolta si può aggiungere alla fine, a messaggio concluso.
  courtesy-before-verb: La formula di cortesia precede il verbo e addolcisce la richiesta fin dall'inizio.
  courtesy-last: Una formula di cortesia alla fine rende gentile tutta la frase.
  tag-last: Una breve domanda aggiunta alla fine invita chi ascolta a confermare.
  aside-after-phrase: Un inciso segue le parole che commenta. La frase sarebbe completa anche senza.
  fragment-alone: Per una risposta breve o un'esclamazione non serve una frase intera. Il resto si capisce dalla situazione.
  linker-first: Il connettivo apre la sua frase e mostra come si lega al resto.
  linker-last: Il connettivo chiude la sua frase e la lega tutta intera al resto del periodo.
  linker-between-clauses: Questa parola sta tra due frasi di pari livello e le unisce. Ognuna mantiene il proprio ordine.
  linker-opens-sentence: Un connettivo all'inizio lega la frase a ciò che è stato detto prima.
  linker-after-subject: Questo connettivo sta dentro la sua frase, dopo la persona o la cosa di cui si parla.
  linker-after-verb: Questo connettivo segue il verbo invece di aprire la frase.
  linker-before-verb: Questo connettivo precede l'azione o la descrizione che introduce.
  linker-takes-first-place: $1 occupa il primo posto nella frase, quindi il verbo viene subito dopo.
  correlative-opens-main: $1 riprende la frase precedente e introduce ciò che ne consegue.
  relative-word-first: La parola che rimanda al nome apre la frase relativa, qualunque funzione vi abbia.
  opener-first: $1 apre la sua frase, qualunque funzione vi abbia, e porta con sé le parole che ne dipendono.
  relative-after-noun: Prima si nomina la persona o la cosa. La frase che la descrive viene dopo.
  relative-before-noun: Prima viene tutta la frase relativa, poi il nome che descrive.
  clause-before-main: La frase che fa da sfondo viene prima e prepara il punto principale.
  clause-after-main: Prima viene il punto principale, poi questa frase, che lo spiega o lo completa.
  content-before-verb: Ciò che si dice, si pensa o si vuole viene prima del verbo che lo riferisce.
  content-after-verb: Ciò che si dice, si pensa o si vuole segue il verbo che lo introduce.
  quotative-after-quote: $1 chiude le parole o i pensieri riportati, come fanno le virgolette nello scritto.
  converb-before-main: Questo verbo chiude la sua frase con una forma di collegamento, segno che l'azione principale deve ancora arrivare.
  infinitive-last: L'infinito chiude il suo gruppo, dopo tutte le parole che ne dipendono.
  infinitive-first: Questa forma verbale non ha bisogno di un soggetto proprio. Apre il suo gruppo, e i dettagli seguono.
  reporting-verb-after-quote: Dopo le parole citate, il verbo del dire precede chi parla.
  subject-after-particle: Dopo $1 non può venire subito un verbo. Prima va il soggetto, come nome o come pronome attaccato.
  adjective-before-noun: L'aggettivo precede il nome.
  adjective-after-noun: Prima viene il nome, poi la parola che lo descrive.
  word-before-noun: $1 precede il nome a cui si riferisce.
  word-after-noun: $1 segue il nome a cui si riferisce.
  word-before-word: Quando si usano insieme, $1 viene prima di $2.
  owner-before-thing: Prima si nomina il possessore, poi ciò che gli appartiene.
  owner-after-thing: Prima si nomina la cosa, poi si dice di chi è.
  definite-known: $1 indica che chi ascolta sa di quale persona o cosa si parla.
  indefinite-new: $1 introduce qualcuno o qualcosa che chi ascolta non conosce ancora.
  definite-ending: È una desinenza, e non una parola a sé, a indicare che si parla di qualcosa di preciso e già noto.
  definite-for-general: Un nome che indica un'intera categoria, o un'idea in generale, prende la forma determinata.
  definite-repeated: Quando il nome è determinato, anche l'aggettivo prende la forma determinata.
  no-article: Il nome non vuole l'articolo quando indica un ruolo, una sostanza o un tipo, e non una cosa precisa.
  partitive-amount: $1 indica una quantità imprecisata di qualcosa, non il tutto.
  article-agrees: L'articolo cambia forma per accordarsi con il nome.
  adjective-agrees: L'aggettivo cambia forma per accordarsi con la persona o la cosa che descrive.
  adjective-ending-after: La desinenza dell'aggettivo dipende da ciò che lo precede, in questo caso $1.
  adjective-is-verb: Un aggettivo può fare da verbo da solo, quindi non serve il verbo essere.
  word-agrees-with: $1 si accorda con $2 e cambia ogni volta che cambia quella parola.
  noun-gender: Il genere di $1 è $2, e le parole che vi si riferiscono devono accordarsi.
  noun-class-agrees: Il nome $1 appartiene a una classe, e le parole che vi si riferiscono prendono la marca di quella classe.
  things-plural-as-singular: Con un plurale che indica cose e non persone, l'accordo si fa al singolare.
  plural-form: Si parla di più di uno, quindi la parola va al plurale.
  plural-with: $1 indica che si parla di più di uno.
  word-never-changes: In quest'uso $1 è invariabile e non si accorda con le altre parole.
  doubling: Raddoppiare una parola può esprimere varietà o ripetizione, oppure rafforzarne o attenuarne il senso.
  singular-after-number: Il numero o la parola di quantità dice già quanti sono, quindi il nome resta al singolare.
  number-takes-form: Con $1, ciò che si conta o si misura prende la forma detta $2.
  dual-for-two: Quando le persone o le cose sono esattamente due, si usa una forma apposita, diversa dal plurale.
  classifier-needed: Per contare o indicare qualcosa serve un classificatore, come $1.
  classifier-for-noun: "Ogni tipo di cosa ha il suo classificatore: $1 va con $2."
  preposition-takes-case: Dopo $1, il nome e le parole che lo accompagnano prendono la forma detta $2.
  postposition-takes-case: $1 segue il nome, che prende la forma detta $2.
  verb-takes-case: La persona o la cosa che completa $1 prende la forma detta $2. Impara le due cose insieme.
  subject-case: Il soggetto prende la forma detta $1, che ne mostra la funzione ovunque si trovi.
  object-case: La persona o la cosa su cui ricade l'azione prende la forma detta $1.
  receiver-case: La persona a cui si dà, si mostra o si dice qualcosa prende la forma detta $1.
  owner-case: Il possessore prende la forma detta $1.
  experiencer-case: Chi prova o possiede qualcosa, o ne ha bisogno, prende la forma detta $1.
  complement-case: Con questo verbo, ciò che qualcuno è o diventa prende la forma detta $1.
  location-case: Per dire dove si trova o accade qualcosa si usa la forma detta $1.
  destination-case: Per dire dove porta un movimento si usa la forma detta $1.
  source-case: Per dire da dove parte o proviene qualcosa si usa la forma detta $1.
  means-case: Lo strumento, il mezzo o la compagnia con cui si fa qualcosa prende la forma detta $1.
  time-case: Questo tipo di espressione di tempo prende la forma detta $1.
  negation-case: In una frase negativa, ciò che manca o viene negato prende la forma detta $1.
  address-form: Un nome o un titolo prende una forma speciale quando si chiama quella persona o le si rivolge la parola.
  specific-object-marked: L'oggetto prende una marca quando se ne intende uno preciso, e resta senza quando è uno qualsiasi.
  animate-object: L'oggetto ha una forma diversa a seconda che sia una persona o un animale, oppure una cosa.
  whole-or-partial-object: La forma dell'oggetto mostra se l'azione lo riguarda per intero oppure è parziale o incompiuta.
  ergative-doer: Con questo tipo di verbo, se l'azione è conclusa, chi la compie prende una marca speciale.
  topic-marker: $1 segnala ciò di cui parla la frase. Il resto ne dice qualcosa.
  subject-marker: "$1 segnala il soggetto: chi agisce, esiste o viene descritto."
  object-marker: "$1 segnala l'oggetto: la persona o la cosa su cui ricade l'azione."
  receiver-marker: $1 segnala la persona a cui va qualcosa o per cui lo si fa.
  place-marker: $1 indica dove si trova qualcuno o qualcosa.
  action-place-marker: $1 indica dove si svolge un'azione, non dove si trova semplicemente qualcosa.
  destination-marker: $1 indica dove porta un movimento.
  source-marker: $1 indica da dove parte o proviene qualcosa.
  time-marker: $1 indica il momento in cui accade qualcosa.
  means-marker: $1 indica lo strumento, il mezzo o il metodo usato.
  position-noun: $1 indica una posizione e si unisce a un nome per dire dove si trova esattamente qualcosa.
  modifier-linker: $1 lega una descrizione alla parola descritta.
  possession-with: $1 lega il possessore a ciò che gli appartiene.
  possessive-ending: Una desinenza sulla cosa posseduta indica di chi è.
  possessive-agrees: Il possessivo si accorda con la cosa posseduta.
  own-possessive: Quando il possessore è il soggetto della stessa frase, si usa $1.
  ezafe-link: Una vocale aggiunta al nome lo lega alla descrizione o al possessore che segue.
  construct-state: "Due nomi formano una catena: prima la cosa, poi il possessore. Solo l'ultimo può avere l'articolo."
  pronoun-in-word: Qui il pronome non sta da solo, ma è incorporato in un'altra parola.
  pronoun-repeats-noun: $1 rimanda a qualcuno o qualcosa che è nominato anche altrove nella frase. Questa costruzione li usa entrambi.
  reflexive-verb: In questo significato il verbo è accompagnato da $1, che rimanda al soggetto.
  inclusive-we: "Entrambi indicano il gruppo di chi parla: $1 comprende chi ascolta, $2 lo esclude."
  verb-agrees: Il verbo cambia forma per accordarsi con il soggetto.
  verb-agrees-gender: Questa forma verbale mostra anche il genere del soggetto.
  verb-agrees-with-object: In questa costruzione il verbo si accorda con ciò che subisce l'azione, non con chi la compie.
  verb-form-after: Dopo $1 il verbo prende la forma detta $2.
  verb-form-before: Prima di $1 il verbo prende la forma detta $2.
  plain-verb-with: Il verbo che accompagna $1 resta nella forma base, senza aggiunte.
  one-verb-changes: Un solo verbo del gruppo mostra persona e tempo. L'altro mantiene una forma fissa.
  verb-linker: $1 collega un verbo alla parola da cui dipende.
  auxiliary-forms-tense: L'ausiliare $1 si unisce al verbo principale per creare la forma detta $2.
  auxiliary-choice: "Ogni verbo ha il suo ausiliare per il passato: $1 vuole $2."
  helper-carries-tense: Domande e negazioni richiedono l'ausiliare $1, che indica il tempo al posto del verbo principale.
  negative-verb: "$1 è un verbo negativo: fa da verbo e da negazione insieme."
  negative-in-verb: La negazione è incorporata nel verbo, quindi non serve una parola a parte.
  negative-concord: $1 non basta a negare. Anche il verbo deve essere negativo.
  single-negative: $1 rende già negativa la frase, quindi non si aggiunge una seconda negazione.
  split-verb: $1 è un solo verbo in due parti, che nella frase possono separarsi.
  light-verb: $1 forma un unico verbo con un'altra parola, ed è questa a portare il significato.
  compound-verb-nuance: Dopo un altro verbo, $1 perde il suo significato e indica il compimento, la direzione o chi trae vantaggio dall'azione.
  perfective-for-whole: Questa forma verbale presenta l'azione come un fatto unico e concluso.
  imperfective-for-ongoing: Questa forma verbale presenta l'azione come in corso o ripetuta, senza guardare alla sua fine.
  perfect-for-result: Questa forma guarda a qualcosa che è accaduto e che conta ancora adesso.
  present-for-habit: Questa forma verbale esprime ciò che accade di solito o è vero in generale.
  present-for-future: Il presente vale anche per il futuro, quando il resto della frase chiarisce il momento.
  present-for-continuing: Ciò che è cominciato in passato e dura ancora si esprime con il presente.
  perfect-for-continuing: Ciò che è cominciato in passato e dura ancora si esprime con il perfetto, non con il presente.
  tense-matches-time: Il tempo del verbo deve corrispondere al momento indicato dal resto della frase.
  new-situation: "$1 indica che la situazione è cambiata: ora le cose non sono più come prima."
  lasting-state: $1 indica uno stato che continua dopo l'azione che lo ha prodotto.
  subjunctive-for-unreal: Il verbo prende una forma speciale per ciò che è voluto, incerto o immaginato, e non presentato come un fatto.
  hearsay-form: Questa forma verbale indica che chi parla l'ha sentito dire o dedotto, ma non l'ha visto.
  linking-verb-form: La forma $1 lega questa azione al verbo successivo, che indica il tempo per entrambi.
  motion-verb-kind: I verbi di moto cambiano a seconda del mezzo, o se il tragitto è uno solo o ripetuto. Qui serve $1.
  actor-voice: Questa forma verbale mette al centro della frase chi compie l'azione.
  object-voice: Questa forma verbale mette al centro della frase la persona o la cosa che subisce l'azione.
  transitive-pair: $1 si usa quando qualcosa accade da sé, $2 quando qualcuno lo fa accadere.
  be-for-identity: $1 serve a dire chi è una persona o che cos'è una cosa.
  be-for-state: $1 dice come sta o dove si trova qualcuno o qualcosa, non che cos'è.
  animate-or-thing: Si usa $1 per gli esseri viventi e $2 per le cose.
  vowel-harmony: La vocale di una desinenza o di una particella si adatta alle vocali che la precedono.
  form-by-next-sound: La forma $1 dipende dal suono iniziale della parola che segue.
  form-by-previous-sound: La forma $1 dipende dall'ultimo suono che la precede.
  stem-changes: $1 cambia anche all'interno, non solo alla fine, perciò le sue forme vanno imparate una per una.
  contraction: Quando $1 incontra $2, i due si fondono in una sola parola.
  polite-you: Con $1 ci si rivolge a qualcuno con rispetto, come a uno sconosciuto o a una persona più anziana.
  polite-ending: $1 esprime cortesia verso chi ascolta, senza cambiare il significato.
  honorific-form: $1 esprime rispetto per la persona di cui si parla. Non si usa parlando di sé.
  humble-form: Con $1 si parla con modestia di sé e dei propri, e così si onora l'altra persona.
  kin-term-as-pronoun: Le persone si chiamano con una parola adatta alla loro età e al rapporto che si ha con loro, in questo caso $1.
  subject-in-verb: La forma del verbo dice già di chi si parla, quindi il pronome soggetto si aggiunge solo per dargli risalto.
  left-unsaid: Ciò che è chiaro dalla situazione resta sottinteso.
  no-verb-be: Qui il verbo essere non serve. Per fare la frase basta accostare le due parti.
  time-from-context: Il verbo non cambia secondo il tempo. Il momento si capisce dalle espressioni di tempo o dalla situazione.
  impersonal-no-subject: Questa frase descrive una situazione in cui nessuno agisce, quindi non ha soggetto.
  no-linker-needed: Le frasi sono semplicemente accostate. Il legame si capisce dall'ordine e dal senso.
  verb-singular-before-subject: Il verbo che precede il soggetto resta al singolare, anche se il soggetto è plurale. Si accorda solo nel genere.
  number-opposite-gender: I numeri da tre a dieci prendono la desinenza femminile con un nome maschile e la perdono con uno femminile.
  subjunctive-for-future: Dopo $1, un fatto che deve ancora accadere va al congiuntivo, non al presente indicativo o al futuro.
  form-of-word: "Per quest'uso $1 ha una forma apposita: $2."
  person-ending-on: Qui la desinenza che indica la persona si aggiunge a $1.
  subject-as-owner: In questo tipo di frase il soggetto ha la forma di un possessore, e il verbo prende la desinenza possessiva corrispondente.
  neutral-degree-word: Un aggettivo da solo fa pensare a un confronto. $1 ne fa una semplice affermazione, e non significa per forza molto.
  sums-up-before-verb: $1 riassume tutte le persone, le cose o i casi nominati prima, e sta davanti al verbo.
  result-reachable: Tra un'azione e il suo risultato, $1 dice se quel risultato si può raggiungere.
  word-needed: Senza $1 questa costruzione è incompleta.
  word-not-needed: Bastano già le altre parole, quindi $1 è di troppo.
  fixed-pair: "$1 e $2 vanno in coppia: l'uno richiede l'altro."
  fixed-expression: $1 è un'espressione fissa. Imparala così com'è, senza cambiare le parole né il loro ordine.
  verb-takes-preposition: $1 si lega a ciò che lo completa per mezzo di $2. Imparali insieme.
  verb-takes-direct-object: $1 regge l'oggetto direttamente, senza preposizione.
  word-for-this-sense: Per questo significato ci vuole $1. $2 è simile, ma si usa in altri casi.
  form-needed: Questa costruzione richiede la forma detta $1.
  form-matches-speaker: Questa parola dipende da chi parla, per esempio un uomo o una donna.
  form-matches-listener: "La forma dipende dalle persone a cui ci si rivolge: dal genere, dal numero e dal grado di confidenza."
  negation-with: $1 rende negativo questo tipo di frase.
  negation-around-verb: "La negazione è in due parti: $1 va prima del verbo e $2 dopo."
  question-with: Con l'aggiunta di $1 un'affermazione diventa una domanda a cui si risponde sì o no.
  question-by-intonation: Una domanda può avere lo stesso ordine di un'affermazione. Si riconosce solo dall'intonazione o dal punto interrogativo.
  question-by-alternatives: Si fa la domanda proponendo insieme la forma affermativa e quella negativa, come in $1.
  have-with: "$1 dice che qualcuno ha qualcosa: il possessore è il soggetto e la cosa è l'oggetto."
  have-as-existence: Per esprimere il possesso si dice che la cosa esiste presso il possessore o per lui, usando $1.
  existence-with: $1 dice che qualcosa esiste o si trova in un luogo.
  absence-with: $1 dice che una cosa non c'è, o che qualcuno non ce l'ha.
  like-with: Con $1, la persona a cui piace qualcosa è il soggetto, e ciò che le piace è l'oggetto.
  liked-thing-is-subject: Con $1, il soggetto è la cosa che piace o che si desidera, non la persona.
  want-with: $1 dice che cosa qualcuno vuole avere o fare.
  command-form: Per dire a qualcuno che cosa fare si usa l'imperativo. Non occorre nominare chi ascolta.
  negative-command-with: Per dire a qualcuno di non fare qualcosa si usa $1.
  suggestion-with: Con $1 si propone di fare qualcosa insieme.
  ability-with: $1 dice che qualcuno è in grado di fare qualcosa.
  skill-or-possibility: $1 si usa per ciò che si è imparato a fare, $2 per ciò che le circostanze permettono.
  past-with: $1 indica che l'azione è già avvenuta.
  past-negation-with: Per dire che qualcosa non è accaduto si usa $1.
  future-with: $1 indica che l'azione deve ancora avvenire.
  plan-with: $1 presenta un'azione come qualcosa che si ha intenzione di fare.
  progressive-with: $1 indica che l'azione è in corso nel momento di cui si parla.
  simple-form-for-progress: La forma normale del verbo vale anche per un'azione in corso. Un'espressione di tempo può chiarirlo.
  adverb-with: $1 trasforma una qualità in un modo di fare qualcosa.
  comparative-with: $1 indica che uno ha una qualità in misura maggiore di un altro.
  than-with: $1 segnala il termine di paragone.
  superlative-with: $1 indica chi o che cosa ha una qualità al massimo grado.
  equality-with: $1 dice che due persone o cose hanno una qualità nella stessa misura.
  necessity-with: $1 dice che una cosa va fatta.
  advice-with: $1 presenta un'azione come una buona idea, non come un obbligo.
  reason-with: $1 segnala la causa. L'altra parte dice che cosa ne deriva.
  contrast-with: $1 unisce due idee quando la seconda va contro ciò che la prima lascia pensare.
  consequence-with: $1 porta da un fatto alla sua conseguenza.
  request-with: $1 trasforma un ordine in una richiesta cortese.
  experience-with: Con $1 si dice se una cosa è mai capitata nella vita di qualcuno.
  already-with: $1 dice che una cosa è ormai accaduta, forse prima del previsto.
  still-with: $1 dice che una situazione continua senza cambiare.
  not-yet-with: $1 si usa quando una cosa finora non è accaduta, ma ci si aspetta che accada.
  that-clause-with: $1 trasforma un'intera frase in ciò che qualcuno dice, pensa o sa.
  when-with: $1 fa di un evento il momento in cui ne accade un altro.
  relative-with: $1 lega una frase relativa a un nome e aiuta a capire di chi o di che cosa si parla.
  relative-word-form: Il pronome relativo si accorda con il nome descritto, ma prende il caso dalla funzione che ha nella propria frase.
  relative-by-verb-form: Con la forma verbale $1 un'intera frase descrive un nome, senza pronome relativo.
  relative-correlative: $1 apre una frase relativa, e $2 la riprende nella principale.
  condition-with: $1 segnala una condizione che può realizzarsi davvero. L'altra frase ne dice la conseguenza.
  unless-with: $1 segnala l'unico caso in cui l'affermazione principale non varrebbe.
  as-long-as-with: $1 dice che una cosa vale finché ne vale un'altra.
  background-and-event: $1 indica ciò che era in corso, $2 il fatto accaduto nel frattempo.
  before-with: "$1 segnala l'azione successiva: il fatto principale avviene prima."
  after-with: $1 segnala l'azione che si conclude per prima. Il fatto principale avviene dopo.
  purpose-with: "$1 segnala lo scopo dell'azione: ciò che si spera di ottenere."
  purpose-for-other-with: "$1 segnala uno scopo che ha un soggetto proprio: qualcuno agisce perché possa accadere qualcos'altro."
  reported-tense-shifts: Quando si riferisce ciò che è stato detto prima, il verbo fa un passo indietro nel passato.
  reported-tense-stays: Le parole riferite mantengono il tempo verbale usato da chi le ha dette.
  indirect-question-with: $1 segnala una domanda inserita in un'altra frase.
  indirect-question-order: Una domanda inserita in un'altra frase ha l'ordine di una normale subordinata, non quello di una domanda diretta.
  ask-someone-with: $1 segnala l'azione che si chiede o si dice a un altro di fare.
  duration-with: $1 indica quanto dura qualcosa.
  since-with: $1 conta il tempo dall'inizio di qualcosa fino a ora.
  past-habit-with: $1 racconta ciò che accadeva di solito in passato e forse non accade più.
  start-stop-with: $1 si unisce a un'azione per dire che comincia, continua o finisce.
  become-with: $1 indica il passaggio a un nuovo stato.
  passive-with: Con $1 la frase parla di ciò che viene fatto a qualcuno o a qualcosa. Chi lo fa si può tacere.
  agent-with: $1 segnala chi compie l'azione quando la frase parla di chi la subisce.
  people-in-general-with: Con $1 si parla di ciò che fa la gente in generale, senza nominare nessuno.
  possibility-with: $1 presenta qualcosa come possibile, non come certo.
  deduction-with: $1 segnala una conclusione che chi parla trae dagli indizi.
  seeming-with: $1 esprime un'impressione, senza darla per certa.
  too-much-with: $1 dice che qualcosa supera la giusta misura.
  enough-with: $1 dice che qualcosa raggiunge la misura necessaria.
  although-with: $1 ammette un fatto, ma l'affermazione principale vale lo stesso.
  unreal-condition-with: $1 segnala una condizione solo immaginata, che non corrisponde alla realtà.
  unreal-result-with: $1 indica che cosa succederebbe se le cose fossero diverse.
  past-form-for-unreal: Qui la forma del passato indica distanza dalla realtà, non un tempo trascorso.
  wish-with: $1 esprime il desiderio che le cose siano diverse da come sono.
  unreal-past-with: Con $1 si immagina un passato che non c'è stato e che non si può più cambiare.
  should-have-with: $1 dice che cosa sarebbe stato giusto fare, e lascia intendere che è andata diversamente.
  have-done-with: $1 indica che il soggetto affida il lavoro a qualcun altro.
  causative-with: $1 indica che una persona o una cosa ne fa agire un'altra.
  permission-with: $1 indica che qualcuno ha il permesso di fare qualcosa.
  degree-result-with: $1 lega l'intensità di qualcosa alla conseguenza che ne deriva.
  the-more-with: $1 segnala un cambiamento, e $2 un altro che va di pari passo.
  in-step-with: $1 indica che una cosa cambia di pari passo con un'altra.
  earlier-past-with: $1 indica che il fatto era già accaduto prima di un altro momento del passato.
  as-soon-as-with: $1 indica che un fatto ne segue immediatamente un altro.
  until-with: $1 indica fino a quando dura qualcosa.
  empty-negative: Con $1 il verbo prende una negazione che fa parte della costruzione e non nega nulla.
  not-only-with: $1 avverte che il primo punto non è tutto, e $2 ne aggiunge un altro.
  either-or-with: $1 presenta delle alternative, di cui una deve valere.
  neither-nor-with: Con $1 si escludono una dopo l'altra tutte le possibilità nominate.
  whose-with: $1 descrive una persona o una cosa attraverso qualcosa che le appartiene.
  where-clause-with: $1 descrive un luogo attraverso ciò che vi accade.
  extra-information: Questa parte aggiunge un'informazione di passaggio. Non serve a capire di chi o di che cosa si parla.
  instead-with: $1 segnala ciò a cui si rinuncia in favore di qualcos'altro.
  without-doing-with: $1 segnala un'azione che non avviene mentre si svolge quella principale.
  preference-with: $1 confronta due possibilità e indica quale si preferisce.
  hearsay-with: $1 riporta ciò che si dice o si crede, senza garantire che sia vero.
  demand-takes-form: Ciò che si consiglia o si esige non è ancora un fatto, quindi il verbo prende la forma detta $1.
  whereas-with: $1 accosta due fatti per mostrarne la differenza.
  despite-with: $1 segnala un ostacolo che non cambia il risultato.
  even-if-with: $1 ipotizza un caso e dice che il risultato resterebbe lo stesso.
  single-out-with: "$1 mette in rilievo una parte della frase: proprio questa, e non un'altra."
  lead-up-with: La parte con $1 crea un'attesa, e il resto della frase rivela il punto essenziale.
  no-matter-with: "$1 lascia aperta la misura o la scelta: il risultato è lo stesso in ogni caso."
  whether-or-not-with: $1 comprende entrambe le possibilità e dice che nessuna delle due cambia il risultato.
  mixed-condition: La condizione immagina un passato diverso, e la conseguenza dice come starebbero le cose adesso.
  past-deduction-with: $1 risale da ciò che si sa ora a ciò che probabilmente è accaduto prima.
  accompanying-with: $1 segnala un'azione o uno stato che accompagna l'azione principale.
  shared-subject: Questa breve frase non ha un soggetto proprio. Ha lo stesso del verbo principale.
  action-as-noun-with: $1 tratta un'azione come un nome, che può così fare da soggetto o da oggetto.
  formal-link-with: $1 è un modo formale per indicare su che cosa si fonda un'affermazione o che cosa riguarda.
  tendency-with: $1 dice che qualcosa accade spesso, senza affermare che accada sempre.
  partial-denial-with: $1 nega solo una parte di un'affermazione, o un modo di intenderla. Il resto può essere vero.
  provided-with: "$1 pone una condizione: l'accordo vale solo se viene rispettata."
  in-case-with: $1 segnala qualcosa che potrebbe accadere e a cui conviene prepararsi.
  otherwise-with: $1 introduce ciò che accadrà se non si fa quanto appena detto.
  only-after-with: $1 sottolinea che qualcosa accade in quel momento e non prima.
  as-if-with: $1 paragona la situazione a un'altra solo immaginata.
  just-as-with: "$1 traccia un parallelo: ciò che vale in un caso vale anche nell'altro."
  let-alone-with: "$1 lega due casi: se già il primo è in dubbio, l'altro è fuori discussione."
  far-from-with: $1 respinge una descrizione e fa capire che è più vero il contrario.
  not-so-much-with: $1 confronta due descrizioni e ne scarta una in favore di quella più esatta.
  double-negative: Qui due negazioni si annullano e danno un'affermazione prudente o allusiva.
  understatement-with: $1 dice le cose con distacco e lascia intendere qualcosa di molto più forte.
  rhetorical-question: Questa domanda non aspetta risposta. Afferma qualcosa lasciando capire che la risposta è ovvia.
  parallel-halves: Le due metà sono costruite allo stesso modo, così risaltano le parole che cambiano.
  formal-duty-with: Nei testi formali $1 stabilisce che cosa si è tenuti a fare.
  formal-right-with: Nei testi formali $1 stabilisce che cosa si ha il diritto di fare.
  remote-condition-with: $1 presenta in modo formale un caso improbabile ma possibile.
  extent-with: Con $1 si parla di quanto una cosa sia vera, non del fatto che lo sia o no.
  deny-inference-with: $1 non mette in dubbio un fatto, ma respinge la conclusione che se ne potrebbe trarre.
  soften-with: $1 rende un'affermazione meno diretta e lascia spazio all'opinione dell'altro.
  tactful-refusal-with: $1 presenta un rifiuto con rammarico o come dovuto alle circostanze, non alla cattiva volontà.
  literary-form: $1 appartiene alla lingua formale o letteraria. Nel parlato si usa una forma più semplice.
  foreshadow-with: $1 guarda da un momento del passato a ciò che doveva ancora accadere.
  nested-clauses: Una frase sta dentro un'altra. Ognuna mantiene il proprio ordine e funziona come un unico pezzo di quella più grande.
  were-it-not-with: Con $1 si immagina di togliere una cosa, per mostrare che è stata decisiva.
  on-the-verge-with: $1 ci porta al momento subito prima che qualcosa accada.
  nearly-with: $1 dice che una cosa stava per accadere, ma non è accaduta.
  repeat-left-out: Le parole che sarebbero solo una ripetizione si omettono. Chi ascolta le ricava dall'altra metà della frase.
  stand-in-word: $1 sostituisce parole già dette, così non occorre ripeterle.
  former-latter-with: $1 rimanda alla prima di due cose nominate, $2 alla seconda.
  respectively-with: "$1 abbina due elenchi in ordine: il primo con il primo, il secondo con il secondo."
  concede-return-with: $1 concede un punto, e $2 riporta a ciò che si vuole dire davvero.
  all-the-more-with: $1 dice che un certo motivo rende qualcosa ancora più forte di quanto sarebbe altrimenti.
  verb-partner-position: "Un prefisso o una parola che fa tutt'uno con il verbo di solito sta subito prima. Con una negazione, una parola in rilievo o un comando passa dopo."
  verb-marks-definite-object: "Il verbo ha due serie di desinenze: una per un oggetto determinato, l'altra quando l'oggetto è indeterminato o manca."
  verb-after-clitics: "Le parole brevi e atone prendono per prime il loro posto fisso, e il verbo viene dopo."
