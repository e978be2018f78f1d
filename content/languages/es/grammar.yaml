labels:
  DEFINITE: el, la
  INDEFINITE: un, una
  SINGULAR: singular
  PLURAL: plural
  DUAL: dual
  MASCULINE: masculino
  FEMININE: femenino
  NEUTER: neutro
  COMMON_GENDER: género común
  ANIMATE: animado
  INANIMATE: inanimado
  NOUN_CLASS: clase nominal
  CLASSIFIER: clasificador
  FIRST_PERSON: primera persona
  SECOND_PERSON: segunda persona
  THIRD_PERSON: tercera persona
  INCLUSIVE: incluye al oyente
  EXCLUSIVE: excluye al oyente
  SUBJECT: sujeto
  OBJECT: objeto
  TOPIC: tema
  FOCUS: foco
  EMPHASIS: énfasis
  CONTRAST: contraste
  NOMINATIVE: nominativo
  ACCUSATIVE: acusativo
  GENITIVE: genitivo
  DATIVE: dativo
  INSTRUMENTAL: instrumental
  LOCATIVE: locativo
  PREPOSITIONAL: preposicional
  ABLATIVE: ablativo
  VOCATIVE: vocativo
  PARTITIVE: partitivo
  ERGATIVE: forma de agente
  OBLIQUE: oblicuo
  COMITATIVE: junto con
  ABESSIVE: sin
  INESSIVE: dentro de
  ELATIVE: desde dentro
  ILLATIVE: hacia dentro
  ADESSIVE: en, junto a
  ALLATIVE: a, hacia
  SUPERESSIVE: sobre
  SUBLATIVE: hacia la superficie
  DELATIVE: de, acerca de
  ESSIVE: en calidad de
  TRANSLATIVE: convertido en
  TERMINATIVE: hasta
  POSSESSIVE: posesivo
  CONSTRUCT: sustantivo enlazado
  EZAFE: vocal de enlace
  PRESENT: presente
  PAST: pasado
  FUTURE: futuro
  PERFECT: perfecto
  PAST_PERFECT: pluscuamperfecto
  IMPERFECT: imperfecto
  AORIST: pasado simple
  PROGRESSIVE: acción en curso
  HABITUAL: habitual
  PERFECTIVE: acción terminada
  IMPERFECTIVE: continuo o repetido
  EXPERIENTIAL: experiencia vivida
  RESULTATIVE: resultado
  DURATIVE: estado duradero
  CHANGE_OF_STATE: situación nueva
  DIRECTIONAL: dirección
  INDICATIVE: indicativo
  SUBJUNCTIVE: subjuntivo
  CONDITIONAL: condicional
  IMPERATIVE: imperativo
  JUSSIVE: yusivo
  OPTATIVE: deseo
  VOLITIONAL: intención
  NECESSITATIVE: necesidad
  POTENTIAL: capacidad
  EVIDENTIAL: oído o deducido
  PRESUMPTIVE: suposición
  INFINITIVE: infinitivo
  SUPINE: supino
  STEM: raíz
  PARTICIPLE: participio
  GERUND: gerundio
  CONVERB: forma de enlace
  VERBAL_NOUN: sustantivo verbal
  ATTRIBUTIVE: forma adjetiva
  ADVERBIAL: forma adverbial
  PASSIVE: pasiva
  CAUSATIVE: hacer o dejar
  REFLEXIVE: reflexivo
  RECIPROCAL: uno a otro
  APPLICATIVE: hecho para alguien
  ACTOR_VOICE: agente destacado
  OBJECT_VOICE: objeto destacado
  LOCATIVE_VOICE: destino destacado
  COMPARATIVE: más
  SUPERLATIVE: el más
  FAMILIAR: informal
  POLITE: cortés
  HONORIFIC: respetuoso
  HUMBLE: humilde
  SOFTENER: palabra que suaviza
  QUESTION: pregunta
  RELATIVE: que, quien
  LINKER: enlace
  QUOTATIVE: marca de cita
  NOMINALIZER: forma un sustantivo
  NEGATIVE: negación
  AUXILIARY: verbo auxiliar
  COPULA: ser, estar
  PLACEHOLDER: palabra de apoyo
  IMPERSONAL: impersonal
  PARTICLE: partícula
  PART: la otra parte
notes:
  subject-first: El sujeto suele abrir la oración, y así se sabe enseguida de quién o de qué se habla.
  subject-before-verb: "El sujeto va antes del verbo: primero quién o qué, y luego lo que hace."
  subject-after-verb-second: Si otro elemento abre la oración, el verbo conserva el segundo lugar y el sujeto pasa detrás.
  subject-after-verb: Primero se dice el verbo, y el sujeto lo sigue para indicar de quién o de qué se habla.
  subject-after-verb-in-question: En una pregunta, el sujeto pasa detrás del verbo conjugado.
  subject-before-complement: Primero se nombra la persona o la cosa, y luego se dice qué es o cómo es.
  subject-after-complement: Primero va la descripción, y después la persona o la cosa descrita.
  new-subject-last: Un sujeto que es información nueva para el oyente se deja para el final.
  existing-thing-after-verb: Para decir que hay algo, primero se anuncia con el verbo y luego se nombra.
  placeholder-subject: $1 ocupa el lugar del sujeto junto al verbo, pero no nombra nada.
  verb-after-subject: "El verbo sigue al sujeto: primero quién o qué, y luego lo que hace o lo que es."
  verb-second: En la oración principal, el verbo ocupa el segundo lugar, sea cual sea el primer elemento.
  verb-last: El verbo cierra la oración. Quién, qué, dónde y cuándo van antes.
  verb-last-after: Después de $1, el verbo se deja para el final de su oración.
  verb-last-in-subclause: En una oración que depende de otra, el verbo va al final.
  verb-first: "El verbo suele abrir la oración: primero lo que ocurre, y luego quién interviene."
  verb-first-no-subject: Aquí no se expresa ningún sujeto, así que la oración puede empezar directamente por el verbo.
  verb-first-after-clause: La oración inicial ocupa el primer lugar, así que el verbo principal va justo después.
  verb-first-in-question: Empezar por el verbo indica una pregunta que se responde con sí o no.
  verb-first-in-command: Una instrucción empieza por el verbo, y así se sabe enseguida qué hay que hacer.
  verb-after-question-word: Primero va el interrogativo, y justo después, el verbo.
  verb-after-opener: El primer elemento marca el punto de partida, y el verbo lo sigue para decir qué ocurre.
  verb-after-linker: El enlace abre la oración, y el verbo va después, como en una afirmación normal.
  verb-before-object: Primero va el verbo, y luego las palabras que completan su significado.
  verb-after-object: Primero van las palabras que completan el significado del verbo, y luego el verbo.
  verb-before-clause: El verbo va primero y da paso a la oración que completa la idea.
  verb-before-new-subject: Cuando se presenta algo o a alguien nuevo, el verbo va delante y le da paso.
  verb-before-subject-after: Cuando la oración empieza por $1, el verbo pasa delante del sujeto.
  verb-first-in-condition: Poner el verbo al principio convierte esta oración en una condición, sin necesidad de enlace.
  verb-after-experiencer: Primero va la persona que siente, necesita o tiene algo, y luego el verbo.
  second-verb-last: Solo la primera parte del verbo va hacia el principio. El resto pasa al final de la oración.
  second-verb-follows: El primer verbo va delante, y lo sigue la parte que completa su significado.
  helper-before-verb: El auxiliar va antes del verbo que nombra la acción.
  helper-after-verb: Primero se nombra la acción. El auxiliar va después y añade tiempo, capacidad, necesidad o actitud.
  main-verb-before-helper: El verbo que nombra la acción va antes del auxiliar.
  verbs-together: Las partes del verbo van juntas y funcionan como una unidad.
  verbs-in-time-order: "Los verbos en serie siguen el orden de los hechos: lo que ocurre primero se dice primero."
  result-after-verb: Primero va la acción, y después la palabra que indica su resultado o su dirección.
  object-after-verb: "El objeto sigue al verbo: primero la acción, y luego a quién o a qué afecta."
  object-before-verb: "El objeto va antes del verbo: primero la persona o la cosa afectada, y luego la acción."
  object-between-verbs: Las dos partes del verbo forman un marco, y el objeto va dentro.
  object-after-subject: Quien actúa suele nombrarse antes que la persona o la cosa afectada.
  object-after-receiver: Primero se dice quién recibe, y luego qué recibe.
  object-before-receiver: Primero se nombra lo que se da, y luego a quién o a qué se destina.
  object-before-verb-with: $1 coloca el objeto delante del verbo, que dice luego qué se hace con él.
  receiver-before-object: La persona que recibe se nombra antes que lo que se da, se muestra o se cuenta.
  receiver-after-object: Primero se nombra la cosa, y luego la persona que la recibe.
  receiver-after-verb: La persona a quien se dirige la acción va después del verbo.
  receiver-before-verb: La persona a quien se dirige la acción se nombra antes del verbo.
  pronoun-before-verb: Un pronombre corto y átono va delante del verbo, aunque un sustantivo iría detrás.
  pronoun-attached-after-verb: Con esta forma verbal, el pronombre corto va detrás del verbo y se apoya en él.
  pronoun-early: Un pronombre corto nombra algo ya conocido, así que va antes que los datos nuevos.
  clitic-second: Las palabras cortas y átonas no pueden abrir la oración. Van justo detrás de su primer elemento.
  clitic-cluster: Las palabras cortas y átonas se apoyan en la anterior y siguen un orden fijo.
  complement-after-verb: Lo que alguien o algo es, o llega a ser, va después del verbo.
  complement-before-verb: Lo que alguien o algo es, o llega a ser, se dice antes del verbo.
  complement-after-subject: La descripción va después de la persona o la cosa a la que se refiere.
  complement-first: La descripción abre la oración, porque es lo principal que se quiere decir.
  complement-after-object: Primero se nombra el objeto, y luego qué es, en qué se convierte o cómo se llama.
  topic-first: La oración nombra primero su tema y luego dice algo sobre él.
  topic-before-comment: El tema va antes de lo que se dice de él, aunque otras palabras sitúen primero la escena.
  subject-after-topic: El tema fija el marco, y el sujeto indica luego quién o qué importa dentro de él.
  focus-before-verb: Justo antes del verbo va la información nueva o la más importante.
  verb-after-focus: El verbo va justo después de las palabras que llevan el énfasis.
  focus-last: Lo ya conocido va al principio, y lo nuevo o importante se deja para el final.
  emphasis-first: Llevar un elemento al principio lo destaca o lo contrapone a otra cosa.
  experiencer-first: La persona que siente, necesita o tiene algo va primero, aunque no sea el sujeto gramatical.
  experiencer-before-verb: La persona afectada se nombra antes de la palabra que dice qué siente, necesita o tiene.
  experiencer-after-verb: Primero va el sentimiento, la necesidad o el estado, y luego la persona afectada.
  thing-after-experiencer: Primero se nombra a la persona, y después lo que tiene, le gusta o necesita.
  doer-after-verb: Quien realiza la acción va después del verbo, aunque la oración trate de otra cosa.
  doer-before-verb: Quien realiza la acción va antes del verbo, aunque no sea su sujeto gramatical.
  time-first: Una expresión de tiempo puede abrir la oración y situar todo lo que sigue.
  time-before-verb: Primero se indica el momento, y luego qué ocurre o cómo están las cosas.
  time-after-verb: La expresión de tiempo va después del verbo, salvo que se adelante para situar la escena.
  time-after-subject: La expresión de tiempo va justo después de la persona o la cosa de la que se habla.
  time-before-place: Cuando aparecen los dos, el tiempo suele ir antes que el lugar.
  frequency-before-verb: Las palabras cortas como «siempre» o «ya» van antes del verbo principal.
  frequency-after-verb: Las palabras cortas como «siempre» o «ya» van después del verbo conjugado.
  duration-after-verb: Cuánto dura algo o cuántas veces ocurre se dice después del verbo.
  place-first: Un lugar puede abrir la oración y situar lo que hay u ocurre allí.
  place-after-verb: "Primero va el verbo, y luego el lugar: dónde, adónde o de dónde."
  place-before-verb: Dónde, adónde o de dónde se dice antes del verbo.
  place-before-time: "El lugar suele ir antes que el tiempo: primero dónde, y luego cuándo."
  place-after-subject: Primero se nombra la persona o la cosa, y luego se dice dónde.
  destination-after-verb: El lugar donde acaba alguien o algo va después del verbo, como resultado de la acción.
  manner-after-verb: Primero se nombra la acción, y luego se añade cómo, por qué, cuánto o con quién.
  manner-before-verb: Cómo, por qué, cuánto o con quién se dice antes del verbo.
  manner-after-object: El verbo y su objeto van juntos, y las circunstancias se añaden después.
  manner-after-subject: Al omitirse el verbo, las palabras que dicen cómo van justo después del sujeto.
  manner-first: Una causa o una circunstancia puede abrir la oración, como trasfondo de lo que sigue.
  detail-before-description: Las palabras que gradúan o precisan una descripción van delante de ella.
  detail-after-description: Primero va la descripción, y luego las palabras que la gradúan o la precisan.
  detail-between-verbs: Los detalles de la acción van dentro del marco que forman las dos partes del verbo.
  coverb-before-verb: El grupo con $1 prepara el terreno, así que va antes de la acción o la descripción principal.
  standard-before-adjective: Primero se nombra aquello con lo que se compara, y luego la cualidad comparada.
  standard-after-adjective: Primero se nombra la cualidad, y luego aquello con lo que se compara.
  comparison-first: Cuando dos cosas cambian a la par, cada mitad empieza por las palabras que dicen «más» o «menos».
  long-phrase-last: Un grupo largo o un añadido puede dejarse para el final, y así el núcleo de la oración queda unido.
  question-word-first: El interrogativo abre su oración, y así se sabe enseguida qué se pregunta.
  question-word-in-place: El interrogativo no pasa al principio. Ocupa el lugar que ocuparía la respuesta.
  question-word-before-verb: El interrogativo va justo antes del verbo, donde recae el énfasis.
  question-particle-first: $1 abre la oración y la convierte en pregunta.
  question-particle-last: $1 al final indica una pregunta. Las demás palabras mantienen su orden habitual.
  question-particle-after-focus: $1 forma una pregunta y va justo después de la palabra por la que se pregunta.
  negation-before-verb: La negación va antes del verbo al que afecta.
  negation-after-verb: La negación va después del verbo conjugado.
  negation-before-verb-in-subclause: En una oración que depende de otra, la negación va delante del verbo.
  negation-before-denied: La negación va justo delante de la parte que se niega.
  negation-after-denied: Primero se nombra la cosa o la cualidad, y luego se niega.
  negation-first: La negación abre la oración y afecta a lo que sigue.
  negation-last: La negación va al final y afecta a lo dicho antes.
  verb-after-negation: Primero va la negación, y después el verbo que se niega.
  adverb-before-verb: Una palabra corta que limita o matiza lo dicho va antes de la acción o la descripción.
  adverb-after-verb: Una palabra corta que limita o matiza lo dicho va después del verbo conjugado.
  comment-first: Una palabra con la que el hablante valora toda la oración puede ir delante de ella.
  particle-first: $1 abre la oración y anuncia qué clase de mensaje viene.
  particle-second: $1 no puede abrir la oración. Va detrás del primer elemento.
  particle-last: $1 va al final y matiza todo lo dicho antes.
  particle-before-focus: $1 va justo antes de las palabras que destaca. Si cambia de lugar, cambia el sentido.
  particle-after-focus: $1 va justo después de las palabras que destaca. Si cambia de lugar, cambia el sentido.
  marker-before-verb: $1 va antes del verbo e indica cuándo ocurre la acción o en qué fase está.
  marker-after-verb: $1 va después del verbo e indica si la acción ha terminado, sigue en curso o está por ocurrir.
  response-first: Un saludo, una reacción o una respuesta breve va primero, fuera de la oración que sigue.
  address-first: Nombrar primero al oyente llama su atención. El nombre queda fuera de la oración.
  address-last: El nombre del oyente puede añadirse al final, con el mensaje ya completo.
  courtesy-before-verb: La fórmula de cortesía va antes del verbo y suaviza la petición desde el principio.
  courtesy-last: Una fórmula de cortesía al final hace más amable toda la oración.
  tag-last: Una pregunta breve añadida al final invita al oyente a confirmar lo dicho.
  aside-after-phrase: Un inciso va después de las palabras que comenta. La oración estaría completa sin él.
  fragment-alone: Una respuesta breve o una exclamación no necesita una oración entera. La situación aporta el resto.
  linker-first: El enlace abre su oración e indica cómo se relaciona con el resto.
  linker-last: El enlace cierra su oración y la une entera al resto.
  linker-between-clauses: Esta palabra une dos oraciones del mismo nivel y va entre ellas. Cada una conserva su orden.
  linker-opens-sentence: Un enlace al principio relaciona esta oración con lo dicho antes.
  linker-after-subject: Este enlace va dentro de su oración, después de la persona o la cosa de la que se habla.
  linker-after-verb: Este enlace va después del verbo en vez de abrir la oración.
  linker-before-verb: Este enlace va delante de la acción o la descripción que introduce.
  linker-takes-first-place: $1 ocupa el primer lugar de su oración, así que el verbo va justo después.
  correlative-opens-main: $1 retoma la oración anterior e introduce lo que se sigue de ella.
  relative-word-first: La palabra que remite al sustantivo abre la oración que lo describe, sea cual sea su función en ella.
  opener-first: $1 abre su oración, sea cual sea su función en ella, y lleva consigo las palabras de su grupo.
  relative-after-noun: Primero se nombra la persona o la cosa. La oración que la describe va después.
  relative-before-noun: Primero va toda la oración que describe, y después el sustantivo descrito.
  clause-before-main: La oración que da el contexto va primero y conduce a la idea principal.
  clause-after-main: Primero va la idea principal, y esta oración la sigue para explicarla o completarla.
  content-before-verb: Lo que se dice, se piensa o se quiere va primero, y el verbo que lo presenta va después.
  content-after-verb: Lo que se dice, se piensa o se quiere va después del verbo que lo introduce.
  quotative-after-quote: $1 cierra las palabras o los pensamientos citados, como unas comillas habladas.
  converb-before-main: Este verbo cierra su oración con una forma de enlace, que avisa de que aún falta la acción principal.
  infinitive-last: El infinitivo cierra su grupo, después de todas las palabras que dependen de él.
  infinitive-first: Esta forma verbal no necesita sujeto propio. Abre su grupo, y los detalles van después.
  reporting-verb-after-quote: Después de una cita, el verbo de habla va antes que la persona que habla.
  adjective-before-noun: El adjetivo va antes del sustantivo.
  adjective-after-noun: Primero va el sustantivo, y después la palabra que lo describe.
  word-before-noun: $1 va antes del sustantivo al que acompaña.
  word-after-noun: $1 va después del sustantivo al que acompaña.
  word-before-word: Cuando se combinan, $1 va antes de $2.
  owner-before-thing: Primero se nombra al poseedor, y luego lo que le pertenece.
  owner-after-thing: Primero se nombra la cosa, y luego de quién es.
  definite-known: $1 indica que el oyente sabe de qué persona o cosa se habla.
  indefinite-new: $1 presenta algo o a alguien que el oyente aún no conoce.
  definite-ending: Una terminación, y no una palabra aparte, indica que se habla de algo concreto y conocido.
  definite-for-general: Un sustantivo que designa toda una clase de cosas, o una idea en general, va en forma definida.
  definite-repeated: Si el sustantivo es definido, la palabra que lo describe también se marca como definida.
  no-article: El sustantivo va sin artículo cuando nombra un oficio, una sustancia o una clase, y no algo concreto.
  partitive-amount: $1 indica una cantidad indeterminada de algo, y no su totalidad.
  article-agrees: El artículo cambia de forma para concordar con su sustantivo.
  adjective-agrees: El adjetivo cambia de forma para concordar con la persona o la cosa que describe.
  adjective-ending-after: La terminación del adjetivo depende de lo que lleva delante, en este caso $1.
  adjective-is-verb: El adjetivo puede funcionar por sí solo como verbo, así que no necesita «ser» ni «estar».
  word-agrees-with: $1 concuerda con $2, y cambia de forma cuando cambia esa palabra.
  noun-gender: El género de $1 es $2, y las palabras que lo acompañan deben concordar.
  noun-class-agrees: El sustantivo $1 pertenece a una clase, y las palabras que se refieren a él llevan la marca de esa clase.
  things-plural-as-singular: Con un plural que nombra cosas y no personas, las palabras que concuerdan quedan en singular.
  plural-form: Se habla de más de uno, así que la palabra va en plural.
  plural-with: $1 indica que se habla de más de uno.
  word-never-changes: En este uso, $1 tiene una sola forma y no concuerda con otras palabras.
  doubling: Duplicar una palabra puede indicar variedad o repetición, o reforzar o atenuar su significado.
  singular-after-number: El número o la palabra de cantidad ya dice cuántos son, así que el sustantivo queda en singular.
  number-takes-form: Con $1, lo que se cuenta o se mide toma la forma llamada $2.
  dual-for-two: Para dos personas o cosas hay una forma propia, distinta del plural.
  classifier-needed: Para contar o señalar algo se añade un clasificador, como $1.
  classifier-for-noun: "Cada clase de cosas tiene su clasificador: $1 se usa con $2."
  preposition-takes-case: Después de $1, el sustantivo y las palabras que lo acompañan toman la forma llamada $2.
  postposition-takes-case: $1 va después de su sustantivo, que toma la forma llamada $2.
  verb-takes-case: El complemento de $1 toma la forma llamada $2. Aprende las dos cosas juntas.
  subject-case: El sujeto toma la forma llamada $1, que muestra su función esté donde esté.
  object-case: La persona o la cosa afectada por la acción toma la forma llamada $1.
  receiver-case: La persona a quien se da, se muestra o se cuenta algo toma la forma llamada $1.
  owner-case: El poseedor toma la forma llamada $1.
  experiencer-case: La persona que siente, necesita o tiene algo toma la forma llamada $1.
  complement-case: Con este verbo, lo que alguien es o llega a ser toma la forma llamada $1.
  location-case: Para decir dónde está u ocurre algo se usa la forma llamada $1.
  destination-case: Para decir adónde lleva un movimiento se usa la forma llamada $1.
  source-case: Para decir dónde empieza algo o de dónde viene se usa la forma llamada $1.
  means-case: El instrumento, el transporte o la compañía con que se hace algo toma la forma llamada $1.
  time-case: Este tipo de expresión de tiempo toma la forma llamada $1.
  negation-case: En una oración negativa, lo que falta o se niega toma la forma llamada $1.
  address-form: Un nombre o un título toma una forma especial cuando llamas a esa persona o te diriges a ella.
  specific-object-marked: El objeto lleva marca si se trata de uno concreto, y no la lleva si sirve cualquiera.
  animate-object: El objeto se marca de una manera si es una persona o un animal, y de otra si es una cosa.
  whole-or-partial-object: La forma del objeto indica si la acción lo abarca entero, o si es parcial o está sin terminar.
  ergative-doer: Con este tipo de verbo, si la acción está terminada, quien la realiza lleva una marca especial.
  topic-marker: $1 señala el tema de la oración. El resto dice algo sobre él.
  subject-marker: "$1 señala el sujeto: aquello que actúa, existe o se describe."
  object-marker: "$1 señala el objeto: la persona o la cosa afectada por la acción."
  receiver-marker: $1 señala a la persona que recibe algo o para quien se hace.
  place-marker: $1 señala dónde está alguien o algo.
  action-place-marker: $1 señala dónde ocurre una acción, y no simplemente dónde está algo.
  destination-marker: $1 señala adónde lleva un movimiento.
  source-marker: $1 señala dónde empieza algo o de dónde viene.
  time-marker: $1 señala el momento en que ocurre algo.
  means-marker: $1 señala el instrumento, el transporte o el método que se usa.
  position-noun: $1 nombra una posición y se une a un sustantivo para precisar dónde está algo.
  modifier-linker: $1 une una descripción a la palabra descrita.
  possession-with: $1 une al poseedor con lo que le pertenece.
  possessive-ending: Una terminación en la cosa poseída indica de quién es.
  possessive-agrees: El posesivo concuerda con la cosa poseída.
  own-possessive: Cuando el poseedor es el sujeto de la misma oración, se usa $1.
  ezafe-link: Una vocal de enlace une el sustantivo con la descripción o el poseedor que lo sigue.
  construct-state: Dos sustantivos forman una cadena, primero la cosa y luego su poseedor. Solo el último admite artículo.
  pronoun-in-word: Aquí el pronombre no va suelto, sino incorporado a otra palabra.
  pronoun-repeats-noun: $1 remite a alguien o algo que también se nombra en la oración. Esta construcción usa los dos.
  reflexive-verb: Con este significado, el verbo lleva $1, que remite al sujeto.
  inclusive-we: "Las dos formas significan «nosotros»: $1 incluye al oyente, mientras que $2 lo deja fuera."
  verb-agrees: El verbo cambia de forma para concordar con su sujeto.
  verb-agrees-gender: Esta forma verbal indica también el género del sujeto.
  verb-agrees-with-object: En esta construcción, el verbo concuerda con la cosa afectada y no con quien actúa.
  verb-form-after: Después de $1, el verbo toma la forma llamada $2.
  verb-form-before: Antes de $1, el verbo toma la forma llamada $2.
  plain-verb-with: El verbo que acompaña a $1 queda en su forma básica, sin añadidos.
  one-verb-changes: Solo un verbo del grupo indica persona y tiempo. El otro mantiene una forma fija.
  verb-linker: $1 une un verbo a la palabra de la que depende.
  auxiliary-forms-tense: El auxiliar $1 se combina con el verbo principal para crear la forma llamada $2.
  auxiliary-choice: "Cada verbo tiene su auxiliar para el pasado: $1 lleva $2."
  helper-carries-tense: Las preguntas y las negaciones necesitan el auxiliar $1, que indica el tiempo en lugar del verbo principal.
  negative-verb: "$1 es un verbo negativo: hace de verbo y niega a la vez."
  negative-in-verb: La negación va incorporada al verbo, así que no hace falta otra palabra.
  negative-concord: $1 no basta para negar. El verbo también debe ir negado.
  single-negative: $1 ya hace negativa la oración, así que no se añade otra negación.
  split-verb: $1 es un solo verbo con dos partes, que pueden ir separadas en la oración.
  light-verb: $1 forma un solo verbo con otra palabra, que es la que aporta el significado.
  compound-verb-nuance: Tras otro verbo, $1 pierde su significado e indica final, dirección o a quién beneficia la acción.
  perfective-for-whole: Esta forma verbal presenta la acción como un todo terminado.
  imperfective-for-ongoing: Esta forma verbal presenta la acción en curso o repetida, sin fijarse en su final.
  perfect-for-result: Esta forma se refiere a algo que ya ha ocurrido y que sigue importando ahora.
  present-for-habit: Esta forma verbal expresa lo que ocurre habitualmente o es cierto en general.
  present-for-future: El presente sirve para el futuro cuando el resto de la oración deja claro el momento.
  present-for-continuing: Lo que empezó antes y todavía continúa se expresa en presente.
  perfect-for-continuing: Lo que empezó antes y todavía continúa se expresa en perfecto, no en presente.
  tense-matches-time: El tiempo del verbo debe corresponder al momento que fija el resto de la oración.
  new-situation: "$1 indica que la situación ha cambiado: las cosas ya no son como antes."
  lasting-state: $1 indica un estado que se mantiene tras la acción que lo produjo.
  subjunctive-for-unreal: El verbo toma una forma especial para lo que se desea, se duda o se imagina, y no se afirma como hecho.
  hearsay-form: Esta forma verbal indica que el hablante no lo vio, sino que lo oyó decir o lo dedujo.
  linking-verb-form: La forma $1 enlaza esta acción con el verbo siguiente, que indica el tiempo de los dos.
  motion-verb-kind: Los verbos de movimiento varían según cómo se viaja, o si se va una vez o muchas. Aquí se necesita $1.
  actor-voice: Esta forma verbal pone en el centro de la oración a quien actúa.
  object-voice: Esta forma verbal pone en el centro de la oración a la persona o la cosa afectada.
  transitive-pair: $1 se usa cuando algo ocurre por sí solo; $2, cuando alguien hace que ocurra.
  be-for-identity: $1 sirve para decir quién es alguien o qué es algo.
  be-for-state: $1 dice cómo o dónde está alguien o algo, y no qué es.
  animate-or-thing: Para los seres vivos se usa $1, y para las cosas, $2.
  vowel-harmony: La vocal de una terminación o una partícula cambia para armonizar con las vocales anteriores.
  form-by-next-sound: La forma $1 se elige por el primer sonido de la palabra siguiente.
  form-by-previous-sound: La forma $1 se elige por el sonido que la precede.
  stem-changes: $1 cambia por dentro y no solo al final, así que aprende sus formas una por una.
  contraction: Cuando $1 se junta con $2, se funden en una sola palabra.
  polite-you: $1 sirve para tratar con respeto a alguien, como a un desconocido o a una persona mayor.
  polite-ending: $1 expresa cortesía hacia el oyente sin cambiar el significado.
  honorific-form: $1 expresa respeto por la persona de quien se habla. No lo uses para hablar de ti.
  humble-form: Con $1 hablas con modestia de ti o de los tuyos, y así honras a la otra persona.
  kin-term-as-pronoun: A cada persona se la nombra según su edad y la relación que se tiene con ella, aquí con $1.
  subject-in-verb: La forma del verbo ya indica la persona, así que el pronombre sujeto solo se añade para dar énfasis.
  left-unsaid: Lo que queda claro por la situación no se dice.
  no-verb-be: Aquí no hace falta «ser» ni «estar». Basta con poner las dos partes una junto a otra.
  time-from-context: El verbo no cambia según el tiempo. Otras palabras o la situación indican cuándo ocurre.
  impersonal-no-subject: Esta oración describe una situación en la que nadie actúa, por eso no tiene sujeto.
  no-linker-needed: Las oraciones van seguidas, sin más. El orden y el sentido muestran cómo se relacionan.
  word-needed: Esta construcción queda incompleta sin $1.
  word-not-needed: Las demás palabras ya bastan, así que $1 sobra.
  fixed-pair: $1 forma pareja con $2, y si se usa una parte, hace falta la otra.
  fixed-expression: $1 es una expresión fija. Apréndela entera, sin cambiar sus palabras ni su orden.
  verb-takes-preposition: $1 se une a su complemento mediante $2. Aprende las dos cosas juntas.
  verb-takes-direct-object: $1 se une directamente a su objeto, sin ningún enlace.
  word-for-this-sense: Este significado pide $1. Aunque se parece, $2 se usa en otros casos.
  form-needed: Esta construcción pide la forma llamada $1.
  form-matches-speaker: Esta palabra depende de quién habla, por ejemplo de si es hombre o mujer.
  form-matches-listener: "La forma depende de a quién te diriges: de su género, su número y la confianza que haya."
  negation-with: $1 sirve para negar este tipo de oración.
  negation-around-verb: "La negación tiene dos partes: antes del verbo va $1, y después, $2."
  question-with: Al añadir $1, una afirmación se convierte en una pregunta de sí o no.
  question-by-intonation: Una pregunta puede tener el orden de una afirmación. Solo la distinguen la entonación o la puntuación.
  question-by-alternatives: Se pregunta ofreciendo juntas la forma afirmativa y la negativa, como en $1.
  have-with: "$1 dice que alguien tiene algo: el poseedor es el sujeto, y la cosa, el objeto."
  have-as-existence: Para expresar «tener», se dice con $1 que la cosa existe junto a su poseedor o para él.
  existence-with: $1 dice que algo existe o está en un lugar.
  absence-with: $1 dice que no hay algo, o que alguien no lo tiene.
  like-with: Con $1, el sujeto es la persona a quien le gusta algo, y lo que le gusta es el objeto.
  liked-thing-is-subject: Con $1, el sujeto es lo que gusta o se desea, y no la persona que lo siente.
  want-with: $1 dice qué quiere tener o hacer alguien.
  command-form: Para decirle a alguien qué hacer se usa el imperativo. No hace falta nombrar al oyente.
  negative-command-with: Para decirle a alguien que no haga algo se usa $1.
  suggestion-with: $1 propone hacer algo juntos.
  ability-with: $1 dice que alguien es capaz de hacer algo.
  skill-or-possibility: $1 se usa para una habilidad aprendida; $2, para lo que permiten las circunstancias.
  past-with: $1 indica que la acción ya ocurrió.
  past-negation-with: Para decir que algo no ocurrió se usa $1.
  future-with: $1 indica que la acción está por ocurrir.
  plan-with: $1 presenta una acción como algo que alguien piensa hacer.
  progressive-with: $1 indica que la acción está en curso en el momento del que se habla.
  simple-form-for-progress: La forma normal del verbo sirve también para una acción en curso. Una palabra de tiempo puede aclararlo.
  adverb-with: $1 convierte una cualidad en una manera de hacer algo.
  comparative-with: $1 indica que alguien o algo tiene una cualidad en mayor grado que otro.
  than-with: $1 señala aquello con lo que se compara.
  superlative-with: $1 destaca a la persona o la cosa que tiene una cualidad en el grado más alto.
  equality-with: $1 dice que dos personas o cosas tienen una cualidad en el mismo grado.
  necessity-with: $1 dice que hay que hacer algo.
  advice-with: $1 presenta una acción como una buena idea, y no como una obligación.
  reason-with: $1 señala la causa. La otra parte dice qué se explica con ella.
  contrast-with: $1 une dos ideas cuando la segunda se opone a lo que sugiere la primera.
  consequence-with: $1 lleva de un hecho a su consecuencia.
  request-with: $1 convierte una orden en una petición cortés.
  experience-with: $1 sirve para decir si algo ha ocurrido alguna vez en la vida de alguien.
  already-with: $1 dice que algo ya ha ocurrido, quizá antes de lo esperado.
  still-with: $1 dice que una situación continúa sin cambios.
  not-yet-with: $1 se usa cuando algo no ha ocurrido todavía, pero se espera que ocurra.
  that-clause-with: $1 convierte toda una oración en aquello que alguien dice, piensa o sabe.
  when-with: $1 presenta un hecho como el momento en que ocurre otro.
  relative-with: $1 une a un sustantivo una oración que lo describe y ayuda a saber de cuál se habla.
  relative-word-form: El relativo concuerda con el sustantivo descrito, pero su caso depende de su función en su propia oración.
  relative-by-verb-form: La forma verbal $1 permite que toda una oración describa un sustantivo, sin pronombre relativo.
  relative-correlative: $1 abre una oración que describe, y luego $2 la retoma en la principal.
  condition-with: $1 señala una condición que puede cumplirse. La otra oración da el resultado.
  unless-with: $1 señala el único caso en que no se cumpliría lo que dice la oración principal.
  as-long-as-with: $1 dice que una cosa se cumple mientras se cumpla otra.
  background-and-event: $1 muestra lo que estaba pasando; $2, el hecho que ocurrió entretanto.
  before-with: "$1 señala la acción posterior: el hecho principal ocurre antes."
  after-with: $1 señala la acción que termina primero. El hecho principal ocurre después.
  purpose-with: "$1 señala para qué se hace algo: el fin que se quiere lograr."
  purpose-for-other-with: "$1 señala un fin con sujeto propio: alguien actúa para que pueda ocurrir otra cosa."
  reported-tense-shifts: Al contar lo que alguien dijo, el verbo retrocede un paso hacia el pasado.
  reported-tense-stays: Al contar lo que alguien dijo, se mantiene el tiempo verbal que usó.
  indirect-question-with: $1 señala una pregunta incluida en otra oración.
  indirect-question-order: Una pregunta incluida en otra oración se ordena como cualquier subordinada, no como una pregunta directa.
  ask-someone-with: $1 señala la acción que se le pide o se le ordena a otra persona.
  duration-with: $1 señala cuánto dura algo.
  since-with: $1 cuenta el tiempo desde que algo empezó hasta ahora.
  past-habit-with: $1 expresa lo que solía ocurrir en el pasado y quizá ya no ocurre.
  start-stop-with: $1 se une a una acción para decir que empieza, continúa o se detiene.
  become-with: $1 indica el paso a un nuevo estado.
  passive-with: Con $1, la oración trata de lo que se le hace a alguien o algo. No hace falta decir quién lo hace.
  agent-with: $1 señala quién realiza la acción cuando la oración trata de quien la recibe.
  people-in-general-with: $1 expresa lo que hace la gente en general, sin nombrar a nadie.
  possibility-with: $1 presenta algo como posible, no como seguro.
  deduction-with: $1 señala una conclusión que el hablante saca de los indicios.
  seeming-with: $1 expresa una impresión sin afirmar que sea un hecho.
  too-much-with: $1 dice que algo supera la medida adecuada.
  enough-with: $1 dice que algo alcanza la medida necesaria.
  although-with: $1 admite un hecho, pero la idea principal se cumple a pesar de él.
  unreal-condition-with: $1 señala una condición imaginaria, que no corresponde a la realidad.
  unreal-result-with: $1 indica qué pasaría si las cosas fueran distintas.
  past-form-for-unreal: Aquí la forma de pasado no indica tiempo pasado, sino distancia de la realidad.
  wish-with: $1 expresa el deseo de que las cosas fueran de otra manera.
  unreal-past-with: $1 imagina un pasado que no ocurrió y que ya no tiene remedio.
  should-have-with: $1 dice qué habría sido lo correcto y da a entender que no fue así.
  have-done-with: $1 indica que el sujeto encarga el trabajo y lo hace otra persona.
  causative-with: $1 indica que una persona o una cosa hace que otra actúe.
  permission-with: $1 indica que alguien tiene permiso para hacer algo.
  degree-result-with: $1 une un grado alto de algo con la consecuencia que trae.
  the-more-with: $1 señala un cambio; $2, otro que avanza a la par.
  in-step-with: $1 indica que una cosa cambia a la par que otra.
  earlier-past-with: $1 indica que esto ya había ocurrido antes de otro momento del pasado.
  as-soon-as-with: $1 indica que un hecho sigue a otro de inmediato.
  until-with: $1 señala hasta qué momento continúa algo.
  empty-negative: Con $1, el verbo lleva una negación que es parte de la construcción y no niega nada.
  not-only-with: $1 avisa de que lo primero no es todo, y luego $2 añade algo más.
  either-or-with: $1 presenta alternativas, de las que debe cumplirse una.
  neither-nor-with: Con $1 se descartan, una tras otra, las posibilidades nombradas.
  whose-with: $1 describe a una persona o una cosa por medio de algo que le pertenece.
  where-clause-with: $1 describe un lugar por medio de lo que ocurre en él.
  extra-information: Esta parte añade un dato de pasada. No hace falta para saber de quién o de qué se habla.
  instead-with: $1 señala lo que se descarta en favor de otra cosa.
  without-doing-with: $1 señala una acción que no se realiza mientras ocurre la principal.
  preference-with: $1 compara dos opciones e indica cuál se prefiere.
  hearsay-with: $1 transmite lo que se dice o se cree, sin asegurar que sea cierto.
  demand-takes-form: Lo que se recomienda o se exige aún no es un hecho, así que su verbo toma la forma llamada $1.
  whereas-with: $1 contrapone dos hechos para mostrar en qué se diferencian.
  despite-with: $1 señala un obstáculo que no cambia el resultado.
  even-if-with: $1 imagina un caso y dice que el resultado sería el mismo.
  single-out-with: "$1 destaca una parte de la oración: esa y no otra."
  lead-up-with: La parte con $1 crea una expectativa, y el resto de la oración aporta el dato clave.
  no-matter-with: "$1 deja abierto el grado o la elección: el resultado es el mismo en todos los casos."
  whether-or-not-with: $1 abarca las dos posibilidades y dice que ninguna cambia el resultado.
  mixed-condition: La condición imagina un pasado distinto, y el resultado dice cómo serían las cosas ahora.
  past-deduction-with: $1 parte de lo que se sabe ahora para deducir qué debió de ocurrir antes.
  accompanying-with: $1 señala una acción o un estado que acompaña a la acción principal.
  shared-subject: Esta oración breve no tiene sujeto propio. Comparte el del verbo principal.
  action-as-noun-with: $1 trata una acción como un sustantivo, que así puede ser sujeto u objeto.
  formal-link-with: $1 es una manera formal de indicar en qué se basa una afirmación o a qué asunto se refiere.
  tendency-with: $1 dice que algo suele ocurrir, sin afirmar que ocurra siempre.
  partial-denial-with: $1 niega solo una parte de lo dicho, o una de sus interpretaciones. El resto puede ser cierto.
  provided-with: "$1 fija un requisito: el acuerdo solo vale si se cumple."
  in-case-with: $1 señala algo que podría ocurrir y para lo que conviene prepararse.
  otherwise-with: $1 introduce lo que pasará si no se hace lo que se acaba de decir.
  only-after-with: $1 subraya que algo ocurre en ese momento y no antes.
  as-if-with: $1 compara la situación con otra imaginaria.
  just-as-with: "$1 traza un paralelo: lo que vale en un caso vale también en el otro."
  let-alone-with: "$1 une dos casos: si uno ya es dudoso, el otro queda descartado."
  far-from-with: $1 rechaza una descripción y sugiere que lo contrario se acerca más a la verdad.
  not-so-much-with: $1 compara dos descripciones y descarta una en favor de la más exacta.
  double-negative: Aquí dos negaciones se anulan y dan una afirmación cautelosa o cargada de intención.
  understatement-with: $1 se queda corto a propósito y deja que el oyente entienda algo mucho más fuerte.
  rhetorical-question: Esta pregunta no espera respuesta. Afirma algo dando a entender que la respuesta es obvia.
  parallel-halves: Las dos mitades se construyen igual, y así resaltan las palabras que cambian.
  formal-duty-with: En los textos formales, $1 establece lo que alguien está obligado a hacer.
  formal-right-with: En los textos formales, $1 establece lo que alguien tiene derecho a hacer.
  remote-condition-with: $1 plantea de manera formal un caso improbable, pero posible.
  extent-with: $1 no trata de si algo es cierto, sino de hasta qué punto lo es.
  deny-inference-with: $1 da por bueno un hecho, pero rechaza la conclusión que podría sacarse de él.
  soften-with: $1 hace menos directa una afirmación y deja espacio a la opinión del otro.
  tactful-refusal-with: $1 presenta una negativa como algo que se lamenta o que imponen las circunstancias, no como falta de ganas.
  literary-form: $1 pertenece a la lengua formal o literaria. En el habla cotidiana se usa una forma más sencilla.
  foreshadow-with: $1 anticipa, desde un momento del pasado, lo que aún estaba por ocurrir.
  nested-clauses: Una oración va dentro de otra. Cada una conserva su orden y funciona como una sola pieza de la mayor.
  were-it-not-with: $1 imagina que algo falta, para mostrar que fue decisivo.
  on-the-verge-with: $1 nos sitúa justo antes de que algo ocurra.
  nearly-with: $1 dice que algo estuvo cerca de ocurrir, pero no ocurrió.
  repeat-left-out: Se omiten las palabras que solo se repetirían. El oyente las recupera de la otra mitad.
  stand-in-word: $1 sustituye a palabras ya dichas, para no repetirlas.
  former-latter-with: $1 remite a la primera de dos cosas mencionadas; $2, a la segunda.
  respectively-with: "$1 empareja dos listas por orden: el primero con el primero y el segundo con el segundo."
  concede-return-with: $1 concede algo, y luego $2 vuelve a lo que de verdad se quiere decir.
  all-the-more-with: $1 dice que una razón concreta hace que algo sea aún más intenso de lo que sería sin ella.
  subject-after-particle: Justo después de $1 no puede ir un verbo. Antes va el sujeto, como sustantivo o como pronombre unido.
  verb-singular-before-subject: Si el verbo va antes de su sujeto, queda en singular aunque se hable de varios. Solo concuerda en género.
  number-opposite-gender: Los números del tres al diez llevan la terminación femenina con un sustantivo masculino, y la pierden con uno femenino.
  subjunctive-for-future: Después de $1, un hecho que está por ocurrir va en subjuntivo, no en presente de indicativo ni en futuro.
  form-of-word: "$1 tiene una forma propia para este uso: $2."
  person-ending-on: Aquí la terminación que indica la persona se añade a $1.
  subject-as-owner: En este tipo de oración, el sujeto se marca como un poseedor, y el verbo lleva la terminación posesiva correspondiente.
  neutral-degree-word: Por sí solo, un adjetivo sugiere comparación. Con $1 es una simple afirmación, y esa palabra no siempre significa «muy».
  sums-up-before-verb: $1 abarca a todas las personas, cosas o casos nombrados antes, y va delante del verbo.
  result-reachable: Entre una acción y su resultado, $1 dice si ese resultado se puede alcanzar.
  verb-partner-position: "El prefijo o la palabra que forma una unidad con el verbo suele ir justo delante. Con una negación, una palabra destacada o una orden, pasa detrás."
  verb-marks-definite-object: "El verbo tiene dos series de terminaciones: una para un objeto definido y otra para cualquier otro objeto, o si no lo hay."
  verb-after-clitics: "Las palabras cortas y átonas ocupan primero su lugar fijo, y el verbo va después."
