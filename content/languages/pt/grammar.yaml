labels:
  DEFINITE: o, a
  INDEFINITE: um, uma
  SINGULAR: singular
  PLURAL: plural
  DUAL: forma para dois
  MASCULINE: masculino
  FEMININE: feminino
  NEUTER: neutro
  COMMON_GENDER: gênero comum
  ANIMATE: ser vivo
  INANIMATE: inanimado
  NOUN_CLASS: classe nominal
  CLASSIFIER: palavra de contagem
  FIRST_PERSON: primeira pessoa
  SECOND_PERSON: segunda pessoa
  THIRD_PERSON: terceira pessoa
  INCLUSIVE: incluindo você
  EXCLUSIVE: sem incluir você
  SUBJECT: sujeito
  OBJECT: objeto
  TOPIC: tópico
  FOCUS: foco
  EMPHASIS: ênfase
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
  ERGATIVE: forma do agente
  OBLIQUE: oblíquo
  COMITATIVE: junto com
  ABESSIVE: sem
  INESSIVE: dentro de
  ELATIVE: de dentro de
  ILLATIVE: para dentro de
  ADESSIVE: em, junto a
  ALLATIVE: para, rumo a
  SUPERESSIVE: em cima de
  SUBLATIVE: para cima de
  DELATIVE: de cima, sobre
  ESSIVE: na condição de
  TRANSLATIVE: transformação
  TERMINATIVE: até
  POSSESSIVE: possessivo
  CONSTRUCT: substantivo ligado
  EZAFE: vogal de ligação
  PRESENT: presente
  PAST: passado
  FUTURE: futuro
  PERFECT: perfeito
  PAST_PERFECT: mais-que-perfeito
  IMPERFECT: pretérito imperfeito
  AORIST: passado simples
  PROGRESSIVE: em andamento
  HABITUAL: habitual
  PERFECTIVE: ação concluída
  IMPERFECTIVE: contínuo ou repetido
  EXPERIENTIAL: experiência passada
  RESULTATIVE: resultado
  DURATIVE: estado duradouro
  CHANGE_OF_STATE: situação nova
  DIRECTIONAL: direção
  INDICATIVE: indicativo
  SUBJUNCTIVE: subjuntivo
  CONDITIONAL: condicional
  IMPERATIVE: imperativo
  JUSSIVE: jussivo
  OPTATIVE: desejo
  VOLITIONAL: intenção
  NECESSITATIVE: necessidade
  POTENTIAL: capacidade
  EVIDENTIAL: relatado ou deduzido
  PRESUMPTIVE: suposição
  INFINITIVE: infinitivo
  SUPINE: supino
  STEM: radical
  PARTICIPLE: particípio
  GERUND: gerúndio
  CONVERB: forma verbal conectiva
  VERBAL_NOUN: substantivo de ação
  ATTRIBUTIVE: forma adjetiva
  ADVERBIAL: forma adverbial
  PASSIVE: voz passiva
  CAUSATIVE: fazer ou deixar
  REFLEXIVE: a si mesmo
  RECIPROCAL: um ao outro
  APPLICATIVE: feito para alguém
  ACTOR_VOICE: foco no agente
  OBJECT_VOICE: foco no objeto
  LOCATIVE_VOICE: foco no destino
  COMPARATIVE: mais
  SUPERLATIVE: o mais
  FAMILIAR: informal
  POLITE: formal
  HONORIFIC: respeitoso
  HUMBLE: humilde
  SOFTENER: palavra que suaviza
  QUESTION: pergunta
  RELATIVE: que, o qual
  LINKER: palavra de ligação
  QUOTATIVE: marca de citação
  NOMINALIZER: forma um substantivo
  NEGATIVE: negação
  AUXILIARY: verbo auxiliar
  COPULA: ser, estar
  PLACEHOLDER: palavra de apoio
  IMPERSONAL: impessoal
  PARTICLE: partícula
  PART: outra parte

notes:
  subject-first: O sujeito costuma abrir a oração, para que o ouvinte saiba logo de quem ou do que se fala.
  subject-before-verb: "O sujeito vem antes do verbo: primeiro quem ou o quê, depois o que faz."
  subject-after-verb-second: Quando outro termo abre a frase, o verbo continua em segundo lugar e o sujeito passa para depois dele.
  subject-after-verb: O verbo vem primeiro, e o sujeito, em seguida, diz de quem ou do que se fala.
  subject-after-verb-in-question: Na pergunta, o sujeito passa para depois do verbo, ou do auxiliar, se houver um.
  subject-before-complement: Primeiro vem a pessoa ou coisa, depois o que ela é ou como ela é.
  subject-after-complement: A descrição vem primeiro, e depois a pessoa ou coisa descrita.
  new-subject-last: O sujeito que é novidade para o ouvinte fica para o fim.
  existing-thing-after-verb: Para dizer que há alguma coisa, anuncie com o verbo e só depois diga o que é.
  placeholder-subject: $1 ocupa o lugar do sujeito ao lado do verbo, mas não se refere a nada.
  verb-after-subject: "O verbo vem depois do sujeito: diga quem ou o quê, depois o que faz ou é."
  verb-second: Na oração principal, o verbo fica em segundo lugar, seja qual for o primeiro termo.
  verb-last: O verbo fecha a oração. Quem, o quê, onde e quando vêm todos antes dele.
  verb-last-after: Depois de $1, o verbo fica para o fim da oração.
  verb-last-in-subclause: Na oração que depende de outra, o verbo vai para o fim.
  verb-first: "O verbo costuma abrir a oração: primeiro o que acontece, depois quem participa."
  verb-first-no-subject: Aqui não se diz o sujeito, então a oração pode começar direto pelo verbo.
  verb-first-after-clause: A oração inicial ocupa o primeiro lugar, por isso o verbo principal vem logo depois dela.
  verb-first-in-question: Começar pelo verbo indica uma pergunta de sim ou não.
  verb-first-in-command: A instrução começa pelo verbo, para que o ouvinte saiba logo o que fazer.
  verb-after-question-word: A expressão interrogativa vem primeiro, e o verbo, logo em seguida.
  verb-after-opener: O termo inicial dá o ponto de partida, e o verbo vem em seguida para dizer o que acontece.
  verb-after-linker: O conectivo abre a oração, e o verbo vem depois, como em uma afirmação comum.
  verb-before-object: Primeiro vem o verbo, depois as palavras que completam o sentido dele.
  verb-after-object: As palavras que completam o sentido do verbo vêm primeiro, e o verbo, depois.
  verb-before-clause: O verbo vem primeiro e introduz a oração que completa a ideia.
  verb-before-new-subject: Quando a frase apresenta alguém ou algo novo, o verbo vem antes e prepara a novidade.
  verb-before-subject-after: Quando a oração começa com $1, o verbo passa para antes do sujeito.
  verb-first-in-condition: O verbo no início marca esta oração como condição, sem precisar de conectivo.
  verb-after-experiencer: Primeiro vem quem sente, tem ou precisa de algo, depois o verbo.
  second-verb-last: Só a primeira parte do verbo aparece no começo. O resto vai para o fim da oração.
  second-verb-follows: O primeiro verbo vai na frente, e a parte que completa o sentido vem depois.
  helper-before-verb: O verbo auxiliar vem antes do verbo que expressa a ação.
  helper-after-verb: Primeiro vem a ação. O auxiliar vem depois e acrescenta tempo, capacidade, necessidade ou atitude.
  main-verb-before-helper: O verbo que expressa a ação vem antes do auxiliar.
  verbs-together: As partes do verbo ficam lado a lado e funcionam como um bloco.
  verbs-in-time-order: "Verbos em sequência seguem a ordem dos fatos: o que acontece primeiro é dito primeiro."
  result-after-verb: Primeiro vem a ação, depois a palavra que indica o resultado ou a direção.
  object-after-verb: "O objeto vem depois do verbo: primeiro a ação, depois quem ou o que ela afeta."
  object-before-verb: "O objeto vem antes do verbo: primeiro quem ou o que é afetado, depois a ação."
  object-between-verbs: As duas partes do verbo formam uma moldura, e o objeto fica dentro dela.
  object-after-subject: Quem age costuma aparecer antes da pessoa ou coisa afetada.
  object-after-receiver: Diga primeiro quem recebe, depois o que recebe.
  object-before-receiver: Diga primeiro o que é dado, depois para quem ou para onde vai.
  object-before-verb-with: $1 leva o objeto para antes do verbo, que então diz o que se faz com ele.
  receiver-before-object: Quem recebe aparece antes daquilo que é dado, mostrado ou contado.
  receiver-after-object: Diga primeiro a coisa, depois para quem ela vai.
  receiver-after-verb: A pessoa a quem a ação se dirige vem depois do verbo.
  receiver-before-verb: A pessoa a quem a ação se dirige vem antes do verbo.
  pronoun-before-verb: O pronome curto e átono fica antes do verbo, mesmo onde um substantivo viria depois.
  pronoun-attached-after-verb: Com esta forma verbal, o pronome curto vem depois do verbo e se apoia nele.
  pronoun-early: O pronome curto retoma algo já conhecido, por isso vem logo, antes das informações novas.
  clitic-second: Palavras curtas e átonas não podem abrir a oração. Elas vêm logo depois da primeira palavra ou expressão.
  clitic-cluster: Palavras curtas e átonas se apoiam na palavra anterior e seguem uma ordem fixa.
  complement-after-verb: O que alguém ou algo é, ou se torna, vem depois do verbo.
  complement-before-verb: O que alguém ou algo é, ou se torna, vem antes do verbo.
  complement-after-subject: A descrição vem depois da pessoa ou coisa a que se refere.
  complement-first: A descrição abre a oração, por ser o principal que o falante tem a dizer.
  complement-after-object: Diga primeiro o objeto, depois o que ele é, o que se torna ou como é chamado.
  topic-first: A frase primeiro apresenta o assunto e depois diz algo sobre ele.
  topic-before-comment: O tópico vem antes do que se diz sobre ele, mesmo quando outras palavras situam a cena primeiro.
  subject-after-topic: O tópico delimita o assunto, e o sujeito diz quem ou o que importa dentro dele.
  focus-before-verb: Logo antes do verbo fica a informação nova ou mais importante.
  verb-after-focus: O verbo vem logo depois das palavras que recebem mais destaque.
  focus-last: O que já se sabe vem no começo, e a parte nova ou importante fica para o fim.
  emphasis-first: Levar um termo para o início dá destaque a ele ou cria um contraste com outra coisa.
  experiencer-first: Quem sente, tem ou precisa de algo vem primeiro, embora não seja o sujeito gramatical.
  experiencer-before-verb: A pessoa envolvida aparece antes da palavra que diz o que ela sente, tem ou necessita.
  experiencer-after-verb: Primeiro vem o sentimento, a necessidade ou o estado, depois a pessoa envolvida.
  thing-after-experiencer: Primeiro vem a pessoa, depois aquilo que ela tem, aprecia ou necessita.
  doer-after-verb: Quem pratica a ação vem depois do verbo, mesmo quando o assunto da frase é outro.
  doer-before-verb: Quem pratica a ação vem antes do verbo, mesmo sem ser o sujeito gramatical.
  time-first: A expressão de tempo pode abrir a oração e situar tudo o que vem depois.
  time-before-verb: Diga primeiro quando, depois o que acontece ou como as coisas estão.
  time-after-verb: O tempo vem depois do verbo, a menos que seja antecipado para situar a cena.
  time-after-subject: O tempo aparece cedo, logo depois da pessoa ou coisa de que a frase fala.
  time-before-place: Quando os dois aparecem, o tempo costuma vir antes do lugar.
  frequency-before-verb: Palavras curtas que indicam frequência, ou se algo já aconteceu, vêm antes do verbo principal.
  frequency-after-verb: Palavras curtas que indicam frequência, ou se algo já aconteceu, vêm depois do verbo conjugado.
  duration-after-verb: A duração ou o número de vezes vem depois do verbo.
  place-first: O lugar pode abrir a oração e servir de cenário para o que existe ou acontece ali.
  place-after-verb: O verbo vem primeiro, e o lugar, em seguida, diz onde, para onde ou de onde.
  place-before-verb: Antes do verbo se diz onde, para onde ou de onde.
  place-before-time: "O lugar costuma vir antes do tempo: primeiro onde, depois quando."
  place-after-subject: Diga primeiro a pessoa ou coisa, depois onde.
  destination-after-verb: O lugar onde alguém ou algo vai parar vem depois do verbo, como resultado da ação.
  manner-after-verb: Diga primeiro a ação, depois como, por quê, quanto ou com quem.
  manner-before-verb: Antes do verbo se diz como, por quê, quanto ou com quem.
  manner-after-object: O verbo e o objeto ficam juntos, e as circunstâncias vêm depois.
  manner-after-subject: Com o verbo omitido, as palavras que indicam o modo vêm logo depois do sujeito.
  manner-first: Uma causa ou circunstância pode abrir a oração, como pano de fundo do que vem depois.
  detail-before-description: As palavras que medem ou limitam uma descrição vêm antes dela.
  detail-after-description: Primeiro vem a descrição, depois as palavras que a medem ou limitam.
  detail-between-verbs: Os detalhes da ação ficam dentro da moldura formada pelas duas partes do verbo.
  coverb-before-verb: A expressão com $1 prepara o terreno, por isso vem antes da ação ou descrição principal.
  standard-before-adjective: Diga primeiro com o que se compara, depois a qualidade comparada.
  standard-after-adjective: Diga primeiro a qualidade, depois com o que se compara.
  comparison-first: Quando duas coisas mudam juntas, cada metade começa pelas palavras que indicam mais ou menos.
  long-phrase-last: Uma expressão longa ou um acréscimo pode ficar para o fim, mantendo unido o núcleo da frase.
  question-word-first: A palavra interrogativa abre a oração, para que o ouvinte saiba logo o que se pergunta.
  question-word-in-place: A palavra interrogativa não vai para o início. Ela fica onde ficaria a resposta.
  question-word-before-verb: A palavra interrogativa fica logo antes do verbo, onde cai a ênfase.
  question-particle-first: $1 abre a oração e a transforma em pergunta.
  question-particle-last: $1 no fim indica pergunta. As outras palavras mantêm a ordem normal.
  question-particle-after-focus: $1 forma a pergunta e vem logo depois da palavra sobre a qual se pergunta.
  negation-before-verb: A negação vem antes do verbo que ela nega.
  negation-after-verb: A negação vem depois do verbo conjugado.
  negation-before-verb-in-subclause: Na oração que depende de outra, a negação vem antes do verbo.
  negation-before-denied: A negação fica logo antes da parte que ela nega.
  negation-after-denied: Primeiro vem a coisa ou qualidade, depois a palavra que a nega.
  negation-first: A negação abre a oração e nega o que vem depois.
  negation-last: A negação vem no fim e nega o que foi dito antes.
  verb-after-negation: A negação vai na frente, e o verbo negado vem em seguida.
  adverb-before-verb: A palavra curta que limita ou modifica a afirmação vem antes da ação ou descrição.
  adverb-after-verb: A palavra curta que limita ou modifica a afirmação vem depois do verbo conjugado.
  comment-first: A palavra que expressa a opinião do falante sobre a frase toda pode vir antes dela.
  particle-first: $1 abre a oração e avisa que tipo de mensagem vem a seguir.
  particle-second: $1 não pode abrir a oração. Vem depois da primeira palavra ou expressão.
  particle-last: $1 vem no fim e dá o tom de tudo o que foi dito antes.
  particle-before-focus: $1 fica logo antes das palavras que destaca. Em outro lugar, o sentido muda.
  particle-after-focus: $1 fica logo depois das palavras que destaca. Em outro lugar, o sentido muda.
  marker-before-verb: $1 vem antes do verbo para mostrar quando a ação acontece ou em que ponto ela está.
  marker-after-verb: $1 vem depois do verbo para mostrar se a ação terminou, continua ou ainda vai acontecer.
  response-first: Um cumprimento, uma reação ou uma resposta curta vem primeiro, fora da frase seguinte.
  address-first: Começar pelo nome do ouvinte chama a atenção dele. O nome fica fora da frase em si.
  address-last: O nome do ouvinte pode vir no fim, com a mensagem já completa.
  courtesy-before-verb: A palavra de cortesia vem antes do verbo e suaviza o pedido desde o início.
  courtesy-last: Uma palavra de cortesia no fim torna a frase toda educada.
  tag-last: Uma pergunta curta no fim convida o ouvinte a concordar.
  aside-after-phrase: O comentário à parte vem depois das palavras a que se refere. A frase estaria completa sem ele.
  fragment-alone: Uma resposta curta ou exclamação dispensa a frase completa. A situação diz o resto.
  linker-first: O conectivo abre a oração e mostra como ela se liga ao resto.
  linker-last: O conectivo fecha a oração e a liga por inteiro ao resto da frase.
  linker-between-clauses: Esta palavra une duas afirmações de mesmo peso e fica entre elas. Cada uma mantém a sua ordem.
  linker-opens-sentence: O conectivo no início liga esta frase ao que foi dito antes.
  linker-after-subject: Este conectivo fica dentro da oração, depois da pessoa ou coisa de que se fala.
  linker-after-verb: Este conectivo vem depois do verbo, em vez de abrir a oração.
  linker-before-verb: Este conectivo vem antes da ação ou descrição que ele introduz.
  linker-takes-first-place: $1 ocupa o primeiro lugar da oração, por isso o verbo vem logo depois.
  correlative-opens-main: $1 retoma a oração anterior e introduz o que decorre dela.
  relative-word-first: A palavra que retoma o substantivo abre a oração que o descreve, seja qual for a função dela ali.
  opener-first: $1 abre a oração, seja qual for a sua função, e leva junto as palavras do seu grupo.
  relative-after-noun: Primeiro vem a pessoa ou coisa. A oração que a descreve vem depois.
  relative-before-noun: Toda a oração que descreve vem primeiro, e depois o substantivo descrito.
  clause-before-main: A oração que dá o contexto vem primeiro e prepara a ideia principal.
  clause-after-main: A ideia principal vem primeiro, e esta oração vem depois para explicá-la ou completá-la.
  content-before-verb: O que se diz, pensa ou quer vem primeiro, e depois o verbo que o relata.
  content-after-verb: O que se diz, pensa ou quer vem depois do verbo que o introduz.
  quotative-after-quote: $1 fecha as palavras ou os pensamentos relatados, como aspas faladas.
  converb-before-main: Este verbo fecha a oração em uma forma conectiva, sinal de que a ação principal ainda está por vir.
  infinitive-last: O infinitivo fecha o seu grupo, depois de todas as palavras que dependem dele.
  infinitive-first: Esta forma verbal não precisa de sujeito próprio. Ela abre o seu grupo, e os detalhes vêm depois.
  reporting-verb-after-quote: Depois de uma citação, o verbo de dizer vem antes de quem fala.
  subject-after-particle: Depois de $1, o verbo não pode vir direto. Antes vem o sujeito, como substantivo ou pronome anexado.
  adjective-before-noun: O adjetivo vem antes do substantivo.
  adjective-after-noun: Primeiro vem o substantivo, depois a palavra que o descreve.
  word-before-noun: $1 vem antes do substantivo que acompanha.
  word-after-noun: $1 vem depois do substantivo que acompanha.
  word-before-word: Quando aparecem juntos, $1 vem antes de $2.
  owner-before-thing: Primeiro vem o dono, depois o que pertence a ele.
  owner-after-thing: Primeiro vem a coisa, depois de quem ela é.
  definite-known: $1 mostra que o ouvinte sabe de que pessoa ou coisa se trata.
  indefinite-new: $1 apresenta alguém ou algo que o ouvinte ainda não conhece.
  definite-ending: Uma terminação, e não uma palavra separada, mostra que se trata de algo específico e conhecido.
  definite-for-general: O substantivo que indica toda uma categoria, ou uma ideia em geral, fica na forma definida.
  definite-repeated: Quando o substantivo é definido, a palavra que o descreve também leva a marca de definido.
  no-article: O substantivo fica sem artigo quando indica uma função, substância ou categoria, e não algo específico.
  partitive-amount: $1 indica uma quantidade indeterminada de algo, e não o todo.
  article-agrees: O artigo muda de forma para concordar com o substantivo.
  adjective-agrees: O adjetivo muda de forma para concordar com a pessoa ou coisa que descreve.
  adjective-ending-after: A terminação do adjetivo depende do que vem antes dele, neste caso $1.
  adjective-is-verb: O adjetivo pode funcionar sozinho como verbo, por isso dispensa o verbo ser ou estar.
  word-agrees-with: $1 concorda com $2 e muda sempre que essa palavra muda.
  noun-gender: O gênero de $1 é $2, e as palavras que acompanham esse substantivo concordam com ele.
  noun-class-agrees: O substantivo $1 pertence a uma classe, e as palavras que se referem a ele levam a marca dessa classe.
  things-plural-as-singular: Com um plural de coisas, e não de pessoas, a concordância fica no singular.
  plural-form: Trata-se de mais de um, por isso a palavra vai para o plural.
  plural-with: $1 mostra que se trata de mais de um.
  word-never-changes: Neste uso, $1 tem uma forma só e não concorda com outras palavras.
  doubling: Repetir uma palavra pode indicar variedade ou repetição, ou deixar o sentido mais forte ou mais leve.
  singular-after-number: O número ou a palavra de quantidade já diz quantos são, por isso o substantivo fica no singular.
  number-takes-form: Com $1, o que se conta ou mede fica na forma chamada $2.
  dual-for-two: Para exatamente duas pessoas ou coisas há uma forma própria, diferente do plural.
  classifier-needed: Para contar ou apontar algo, acrescente uma palavra de contagem, como $1.
  classifier-for-noun: "Cada tipo de coisa tem a sua palavra de contagem: $1 acompanha $2."
  preposition-takes-case: Depois de $1, o substantivo e as palavras que o acompanham ficam na forma chamada $2.
  postposition-takes-case: $1 vem depois do substantivo, que fica na forma chamada $2.
  verb-takes-case: A pessoa ou coisa que completa $1 fica na forma chamada $2. Aprenda os dois juntos.
  subject-case: O sujeito fica na forma chamada $1, que mostra a função dele em qualquer posição.
  object-case: A pessoa ou coisa afetada pela ação fica na forma chamada $1.
  receiver-case: A pessoa a quem se dá, mostra ou conta algo fica na forma chamada $1.
  owner-case: Aquele a quem algo pertence fica na forma chamada $1.
  experiencer-case: Quem sente, tem ou precisa de algo fica na forma chamada $1.
  complement-case: Com este verbo, o que alguém é ou se torna fica na forma chamada $1.
  location-case: Para dizer onde algo está ou acontece, use a forma chamada $1.
  destination-case: Para dizer aonde um movimento leva, use a forma chamada $1.
  source-case: Para dizer de onde algo parte ou vem, use a forma chamada $1.
  means-case: O instrumento, o transporte ou a companhia com que se faz algo fica na forma chamada $1.
  time-case: Este tipo de expressão de tempo fica na forma chamada $1.
  negation-case: Na frase negativa, o que falta ou é negado fica na forma chamada $1.
  address-form: O nome ou título ganha uma forma especial quando você chama a pessoa ou se dirige a ela.
  specific-object-marked: O objeto leva uma marca quando é específico e fica sem ela quando qualquer um serve.
  animate-object: O objeto que é pessoa ou animal é marcado de modo diferente do que é coisa.
  whole-or-partial-object: A forma do objeto mostra se a ação o atinge por inteiro ou se é parcial ou inacabada.
  ergative-doer: Com este tipo de verbo, em uma ação concluída, quem age recebe uma marca especial.
  topic-marker: $1 marca o assunto da frase. O resto diz algo sobre ele.
  subject-marker: "$1 marca o sujeito: aquele que age, existe ou é descrito."
  object-marker: "$1 marca o objeto: a pessoa ou coisa afetada pela ação."
  receiver-marker: $1 marca a pessoa que recebe algo ou para quem algo é feito.
  place-marker: $1 indica onde alguém ou algo está.
  action-place-marker: $1 indica onde uma ação acontece, e não onde algo simplesmente está.
  destination-marker: $1 indica aonde um movimento leva.
  source-marker: $1 indica de onde algo parte ou vem.
  time-marker: $1 indica o momento em que algo acontece.
  means-marker: $1 indica o instrumento, transporte ou método usado.
  position-noun: $1 nomeia uma posição e se junta a um substantivo para dizer exatamente onde algo está.
  modifier-linker: $1 liga uma descrição à palavra descrita.
  possession-with: $1 liga o dono ao que pertence a ele.
  possessive-ending: Uma terminação na coisa possuída mostra de quem ela é.
  possessive-agrees: O possessivo concorda com a coisa possuída.
  own-possessive: Quando o dono é o sujeito da mesma oração, use $1.
  ezafe-link: Uma vogal de ligação une o substantivo à descrição ou ao dono que vem depois.
  construct-state: Dois substantivos formam uma cadeia, com a coisa antes do dono. Só o último pode levar artigo.
  pronoun-in-word: Aqui o pronome faz parte de outra palavra, em vez de aparecer sozinho.
  pronoun-repeats-noun: $1 se refere a alguém ou algo que também aparece em outro ponto da frase. Esta construção usa os dois.
  reflexive-verb: Neste sentido, o verbo vem com $1, que remete ao sujeito.
  inclusive-we: "Os dois indicam o grupo de quem fala: $1 inclui o ouvinte, e $2 o deixa de fora."
  verb-agrees: O verbo muda de forma para concordar com o sujeito.
  verb-agrees-gender: Esta forma verbal também mostra o gênero do sujeito.
  verb-agrees-with-object: Nesta construção, o verbo concorda com a coisa afetada, e não com quem age.
  verb-form-after: Depois de $1, o verbo fica na forma chamada $2.
  verb-form-before: Antes de $1, o verbo fica na forma chamada $2.
  plain-verb-with: O verbo que acompanha $1 fica na forma básica, sem nenhum acréscimo.
  one-verb-changes: Só um verbo do grupo mostra pessoa e tempo. O outro mantém uma forma fixa.
  verb-linker: $1 liga um verbo à palavra de que ele depende.
  auxiliary-forms-tense: O auxiliar $1 se junta ao verbo principal para compor a forma chamada $2.
  auxiliary-choice: "Cada verbo tem o seu auxiliar no passado: $1 pede $2."
  helper-carries-tense: Perguntas e negações pedem o auxiliar $1, que marca o tempo no lugar do verbo principal.
  negative-verb: "$1 é um verbo negativo: faz o papel de verbo e nega ao mesmo tempo."
  negative-in-verb: A negação está embutida no verbo, por isso não é preciso outra palavra.
  negative-concord: $1 não nega por si só. O verbo também precisa ser negado.
  single-negative: $1 já torna a oração negativa, por isso não se acrescenta outra negação.
  split-verb: $1 é um só verbo em duas partes, que podem ficar separadas na frase.
  light-verb: $1 se junta a outra palavra para formar um só verbo. É a outra palavra que dá o sentido.
  compound-verb-nuance: Depois de outro verbo, $1 perde o sentido próprio e indica conclusão, direção ou quem se beneficia.
  perfective-for-whole: Esta forma verbal apresenta a ação como um todo, já concluído.
  imperfective-for-ongoing: Esta forma verbal apresenta a ação em andamento ou repetida, sem considerar o fim dela.
  perfect-for-result: Esta forma fala de algo que já aconteceu e ainda importa agora.
  present-for-habit: Esta forma verbal diz o que acontece regularmente ou vale em geral.
  present-for-future: O presente serve de futuro quando o resto da frase deixa o tempo claro.
  present-for-continuing: O que começou antes e ainda continua fica no presente.
  perfect-for-continuing: O que começou antes e ainda continua fica no perfeito, e não no presente.
  tense-matches-time: O tempo do verbo precisa combinar com o momento indicado no resto da frase.
  new-situation: "$1 mostra que a situação mudou: agora as coisas são diferentes de antes."
  lasting-state: $1 indica um estado que continua depois da ação que o causou.
  subjunctive-for-unreal: O verbo tem uma forma especial para o que é desejo, dúvida ou imaginação, e não fato.
  hearsay-form: Esta forma verbal mostra que o falante ouviu dizer ou deduziu o fato, mas não o viu.
  linking-verb-form: A forma $1 liga esta ação ao verbo seguinte, que marca o tempo dos dois.
  motion-verb-kind: Os verbos de ir variam conforme o meio de locomoção e conforme seja uma ida ou várias. Este trajeto pede $1.
  actor-voice: Esta forma verbal põe quem age no centro da frase.
  object-voice: Esta forma verbal põe a pessoa ou coisa afetada no centro da frase.
  transitive-pair: Use $1 quando algo acontece sozinho, e $2 quando alguém faz acontecer.
  be-for-identity: $1 liga uma pessoa ou coisa àquilo que ela é.
  be-for-state: $1 diz como ou onde alguém ou algo está, e não o que é.
  animate-or-thing: Use $1 para seres vivos e $2 para coisas.
  vowel-harmony: A vogal de uma terminação ou partícula muda para combinar com as vogais anteriores.
  form-by-next-sound: A forma $1 depende do primeiro som da palavra seguinte.
  form-by-previous-sound: A forma $1 depende do último som que vem antes dela.
  stem-changes: $1 muda por dentro, e não só no fim, por isso aprenda as formas uma a uma.
  contraction: Quando $1 encontra $2, os dois se fundem em uma só palavra.
  polite-you: $1 é um tratamento de respeito, como o que se dá a um desconhecido ou a alguém mais velho.
  polite-ending: $1 mostra cortesia com o ouvinte sem mudar o sentido.
  honorific-form: $1 mostra respeito pela pessoa de quem se fala. Não use para falar de si.
  humble-form: $1 fala com modéstia de você e dos seus e, assim, valoriza a outra pessoa.
  kin-term-as-pronoun: Cada pessoa é chamada por uma palavra adequada à idade e à relação, neste caso $1.
  subject-in-verb: A forma do verbo já mostra de quem se fala, por isso o pronome sujeito só entra para dar ênfase.
  left-unsaid: A pessoa ou coisa que a situação já deixa clara fica subentendida.
  no-verb-be: Aqui não é preciso o verbo ser ou estar. Basta pôr as duas partes lado a lado.
  time-from-context: O verbo não muda com o tempo. Palavras de tempo ou a situação mostram quando a ação acontece.
  impersonal-no-subject: Esta frase descreve uma situação em que ninguém age, por isso não tem sujeito.
  no-linker-needed: As orações simplesmente ficam lado a lado. A ordem e o sentido mostram como elas se ligam.
  verb-singular-before-subject: O verbo que vem antes do sujeito fica no singular, mesmo que sejam vários. Ele só concorda em gênero.
  number-opposite-gender: Os números de três a dez levam a terminação feminina com substantivo masculino e a perdem com feminino.
  subjunctive-for-future: Depois de $1, o que ainda vai acontecer fica no subjuntivo, e não no presente ou futuro comum.
  form-of-word: "$1 tem uma forma própria para este uso: $2."
  person-ending-on: Aqui, a terminação que indica a pessoa vai em $1.
  subject-as-owner: Neste tipo de oração, o sujeito é marcado como dono, e o verbo leva a terminação possessiva correspondente.
  neutral-degree-word: O adjetivo sozinho sugere comparação. $1 faz dele uma afirmação simples e nem sempre significa muito.
  sums-up-before-verb: $1 reúne todas as pessoas, coisas ou situações já citadas e fica antes do verbo.
  result-reachable: Entre a ação e o resultado, $1 diz se esse resultado pode ser alcançado.
  word-needed: Esta construção fica incompleta sem $1.
  word-not-needed: As outras palavras já bastam, por isso $1 está sobrando.
  fixed-pair: "$1 e $2 formam um par: um pede o outro."
  fixed-expression: $1 é uma expressão fixa. Aprenda-a inteira, sem mudar as palavras nem a ordem.
  verb-takes-preposition: $1 se liga ao seu complemento por meio de $2. Aprenda os dois juntos.
  verb-takes-direct-object: $1 se liga diretamente ao objeto, sem preposição no meio.
  word-for-this-sense: Este sentido pede $1. Apesar da semelhança, $2 se usa em outras situações.
  form-needed: Esta construção pede a forma chamada $1.
  form-matches-speaker: Esta palavra depende de quem fala, por exemplo, um homem ou uma mulher.
  form-matches-listener: "A forma depende de com quem você fala: do gênero, do número de pessoas e do grau de intimidade."
  negation-with: $1 torna negativo este tipo de frase.
  negation-around-verb: "A negação tem duas partes: $1 vem antes do verbo, e $2, depois."
  question-with: Com $1, uma afirmação vira pergunta de sim ou não.
  question-by-intonation: A pergunta pode manter a ordem da afirmação. Só a entonação ou o ponto de interrogação a distingue.
  question-by-alternatives: Pergunte juntando a forma afirmativa e a negativa, como em $1.
  have-with: "$1 diz que alguém tem algo: o dono é o sujeito, e a coisa é o objeto."
  have-as-existence: Para expressar posse, diga que a coisa existe com o dono ou para ele, usando $1.
  existence-with: $1 diz que algo existe ou está em algum lugar.
  absence-with: $1 diz que algo não está ali ou que alguém não o tem.
  like-with: Com $1, quem gosta é o sujeito, e aquilo de que gosta é o objeto.
  liked-thing-is-subject: Com $1, o sujeito é a coisa que agrada ou é desejada, e não a pessoa que sente isso.
  want-with: $1 diz o que alguém quer ter ou fazer.
  command-form: Para dizer a alguém o que fazer, use o imperativo. Não é preciso mencionar o ouvinte.
  negative-command-with: Para dizer a alguém que não faça algo, use $1.
  suggestion-with: $1 propõe fazer algo em conjunto.
  ability-with: $1 diz que alguém é capaz de fazer algo.
  skill-or-possibility: Use $1 para uma habilidade aprendida e $2 para o que as circunstâncias permitem.
  past-with: $1 mostra que a ação já aconteceu.
  past-negation-with: Para dizer que algo não aconteceu, use $1.
  future-with: $1 mostra que a ação ainda vai acontecer.
  plan-with: $1 apresenta a ação como algo que alguém pretende fazer.
  progressive-with: $1 mostra que a ação está em andamento no momento de que se fala.
  simple-form-for-progress: A forma comum do verbo também serve para uma ação em andamento. Uma palavra de tempo pode deixar isso claro.
  adverb-with: $1 transforma uma qualidade em um modo de fazer algo.
  comparative-with: $1 mostra que um tem mais de certa qualidade do que outro.
  than-with: $1 indica aquilo com que algo é comparado.
  superlative-with: $1 destaca aquele que tem uma qualidade no grau mais alto.
  equality-with: $1 diz que duas pessoas ou coisas têm uma qualidade no mesmo grau.
  necessity-with: $1 diz que algo tem que ser feito.
  advice-with: $1 apresenta a ação como boa ideia, e não como obrigação.
  reason-with: $1 indica o motivo. A outra parte diz o que ele explica.
  contrast-with: $1 liga duas ideias quando a segunda contraria o que a primeira sugere.
  consequence-with: $1 leva de um fato à sua consequência.
  request-with: $1 transforma uma ordem em um pedido educado.
  experience-with: $1 diz se algo já aconteceu alguma vez na vida de alguém.
  already-with: $1 diz que algo já aconteceu, talvez antes do esperado.
  still-with: $1 diz que uma situação continua igual.
  not-yet-with: Usa-se $1 quando algo não aconteceu até agora, mas ainda é esperado.
  that-clause-with: $1 transforma uma afirmação inteira naquilo que alguém diz, pensa ou sabe.
  when-with: $1 faz de um acontecimento o momento em que outro ocorre.
  relative-with: $1 liga ao substantivo uma oração que o descreve e ajuda a dizer de qual se trata.
  relative-word-form: O pronome relativo concorda com o substantivo descrito, mas o caso depende da função dele na própria oração.
  relative-by-verb-form: A forma verbal $1 permite que uma oração inteira descreva um substantivo, sem pronome relativo.
  relative-correlative: $1 abre a oração que descreve, e $2 a retoma na oração principal.
  condition-with: $1 indica uma condição que pode de fato se cumprir. A outra oração dá o resultado.
  unless-with: $1 indica o único caso em que a afirmação principal não valeria.
  as-long-as-with: $1 diz que uma coisa vale desde que a outra também valha.
  background-and-event: $1 mostra o que estava em andamento, e $2, o que aconteceu nesse meio-tempo.
  before-with: "$1 marca a ação posterior: o fato principal acontece antes dela."
  after-with: $1 marca a ação que termina primeiro. O fato principal acontece depois.
  purpose-with: "$1 indica para que serve a ação: o objetivo que alguém espera alcançar."
  purpose-for-other-with: "$1 indica um objetivo com sujeito próprio: alguém age para que outra coisa possa acontecer."
  reported-tense-shifts: Quando se relata o que foi dito antes, o verbo recua um passo no passado.
  reported-tense-stays: A fala relatada mantém o tempo verbal que a pessoa usou.
  indirect-question-with: $1 marca uma pergunta colocada dentro de outra frase.
  indirect-question-order: A pergunta dentro de outra frase segue a ordem de qualquer oração subordinada, e não a da pergunta direta.
  ask-someone-with: $1 marca a ação que se pede ou se ordena a outra pessoa.
  duration-with: $1 indica quanto tempo algo dura.
  since-with: $1 conta o tempo do início de algo até agora.
  past-habit-with: $1 conta o que acontecia regularmente no passado e talvez não aconteça mais.
  start-stop-with: $1 se junta a uma ação para dizer que ela começa, continua ou termina.
  become-with: $1 indica a passagem para um novo estado.
  passive-with: Com $1, a frase trata do que é feito a alguém ou a algo. Não é preciso dizer quem faz.
  agent-with: $1 indica quem pratica a ação quando a frase trata de quem é afetado.
  people-in-general-with: $1 fala do que as pessoas em geral fazem, sem citar ninguém.
  possibility-with: $1 apresenta algo como possível, e não como certo.
  deduction-with: $1 indica uma conclusão que o falante tira dos indícios.
  seeming-with: $1 transmite uma impressão, sem afirmar que seja um fato.
  too-much-with: $1 diz que algo passa da medida certa.
  enough-with: $1 diz que algo atinge a medida necessária.
  although-with: $1 admite um fato, e a afirmação principal vale apesar dele.
  unreal-condition-with: $1 indica uma condição apenas imaginada, que não corresponde à realidade.
  unreal-result-with: $1 mostra o que aconteceria se as coisas fossem diferentes.
  past-form-for-unreal: Aqui, a forma de passado indica distância da realidade, e não tempo passado.
  wish-with: $1 expressa o desejo de que as coisas fossem diferentes do que são.
  unreal-past-with: $1 imagina um passado que não aconteceu e que já não pode ser mudado.
  should-have-with: $1 aponta o que teria sido certo e dá a entender que não foi o que aconteceu.
  have-done-with: $1 mostra que o sujeito encomenda o serviço e outra pessoa o faz.
  causative-with: $1 mostra que uma pessoa ou coisa leva outra a agir.
  permission-with: $1 mostra que alguém tem permissão para fazer algo.
  degree-result-with: $1 liga a grande intensidade de algo ao resultado que ela produz.
  the-more-with: $1 marca uma mudança, e $2, outra que acompanha a primeira.
  in-step-with: $1 mostra que uma coisa muda à medida que outra muda.
  earlier-past-with: $1 mostra que isso já tinha acontecido antes de outro momento do passado.
  as-soon-as-with: $1 mostra que um acontecimento vem logo depois de outro.
  until-with: $1 marca o ponto até o qual algo continua.
  empty-negative: Com $1, o verbo leva uma negação que faz parte da construção e não nega nada.
  not-only-with: $1 diz que o primeiro ponto não é tudo, e $2 acrescenta outro.
  either-or-with: $1 apresenta alternativas, das quais uma deve valer.
  neither-nor-with: Com $1, as possibilidades citadas são descartadas uma a uma.
  whose-with: $1 descreve uma pessoa ou coisa por meio de algo que pertence a ela.
  where-clause-with: $1 descreve um lugar por meio do que acontece nele.
  extra-information: Esta parte acrescenta um fato de passagem. Ela não é necessária para saber de quem ou do que se fala.
  instead-with: $1 indica o que é deixado de lado em favor de outra coisa.
  without-doing-with: $1 indica uma ação que não acontece enquanto a principal acontece.
  preference-with: $1 compara duas opções e mostra qual é a preferida.
  hearsay-with: $1 repassa o que se diz ou se acredita, sem garantir que seja verdade.
  demand-takes-form: O que se recomenda ou exige ainda não é fato, por isso o verbo fica na forma chamada $1.
  whereas-with: $1 põe dois fatos lado a lado para mostrar a diferença entre eles.
  despite-with: $1 indica um obstáculo que não muda o resultado.
  even-if-with: $1 imagina um caso e diz que o resultado continuaria o mesmo.
  single-out-with: "$1 destaca uma parte da frase: é esta, e nenhuma outra."
  lead-up-with: A parte com $1 cria uma expectativa, e o resto da frase traz o ponto principal.
  no-matter-with: "$1 deixa o grau ou a escolha em aberto: o resultado é o mesmo em qualquer caso."
  whether-or-not-with: $1 abrange as duas possibilidades e diz que nenhuma muda o resultado.
  mixed-condition: A condição imagina um passado diferente, e o resultado diz como as coisas estariam agora.
  past-deduction-with: $1 parte do que se sabe agora para deduzir o que provavelmente aconteceu.
  accompanying-with: $1 indica uma ação ou um estado que acompanha a ação principal.
  shared-subject: Esta oração reduzida não tem sujeito próprio. O sujeito dela é o do verbo principal.
  action-as-noun-with: $1 trata a ação como substantivo, e assim ela pode ser sujeito ou objeto.
  formal-link-with: $1 é um modo formal de indicar o fundamento de uma afirmação ou o assunto de que ela trata.
  tendency-with: $1 diz que algo costuma acontecer, sem afirmar que acontece sempre.
  partial-denial-with: $1 nega só uma parte da afirmação, ou uma interpretação dela. O resto ainda pode ser verdade.
  provided-with: "$1 impõe uma exigência: o acordo só vale se ela for cumprida."
  in-case-with: $1 indica algo que pode acontecer e para o qual convém se preparar.
  otherwise-with: $1 introduz o que vai acontecer se aquilo que acabou de ser dito não for feito.
  only-after-with: $1 enfatiza que algo acontece naquele momento, e não antes.
  as-if-with: $1 compara a situação com outra apenas imaginada.
  just-as-with: "$1 traça um paralelo: o que vale em um caso vale também no outro."
  let-alone-with: "$1 liga dois casos: se até um deles é duvidoso, o outro está fora de questão."
  far-from-with: $1 rejeita uma descrição e sugere que o contrário está mais perto da verdade.
  not-so-much-with: $1 compara duas descrições e deixa uma de lado em favor da mais exata.
  double-negative: Aqui duas negações se anulam e formam uma afirmação cautelosa ou incisiva.
  understatement-with: $1 diz a coisa de modo contido e deixa o ouvinte entender algo bem mais forte.
  rhetorical-question: Esta pergunta não espera resposta. Ela argumenta dando a entender que a resposta é óbvia.
  parallel-halves: As duas metades têm a mesma estrutura, e assim as palavras diferentes se destacam.
  formal-duty-with: Em textos formais, $1 estabelece o que alguém é obrigado a fazer.
  formal-right-with: Em textos formais, $1 declara o que alguém tem o direito de fazer.
  remote-condition-with: $1 apresenta formalmente um caso improvável, mas possível.
  extent-with: $1 trata de até que ponto algo é verdade, e não de ser verdade ou não.
  deny-inference-with: $1 mantém o fato, mas rejeita a conclusão que alguém poderia tirar dele.
  soften-with: $1 torna a afirmação menos direta e deixa espaço para a opinião do outro.
  tactful-refusal-with: $1 apresenta a recusa com pesar ou como fruto das circunstâncias, e não como má vontade.
  literary-form: $1 pertence à linguagem formal ou literária. No dia a dia, usa-se uma forma mais simples.
  foreshadow-with: $1 parte de um momento do passado e antecipa o que ainda estava por vir.
  nested-clauses: Uma oração fica dentro de outra. Cada uma mantém a sua ordem e funciona como uma só peça da maior.
  were-it-not-with: $1 imagina a ausência de uma coisa para mostrar que ela fez toda a diferença.
  on-the-verge-with: $1 nos coloca no instante imediatamente anterior a um acontecimento.
  nearly-with: $1 diz que algo quase aconteceu, mas não chegou a acontecer.
  repeat-left-out: As palavras que só se repetiriam são omitidas. O ouvinte as recupera da outra metade.
  stand-in-word: $1 substitui palavras já ditas, para que não seja preciso repeti-las.
  former-latter-with: $1 retoma a primeira de duas coisas mencionadas, e $2, a segunda.
  respectively-with: "$1 associa duas listas pela ordem: o primeiro com o primeiro, o segundo com o segundo."
  concede-return-with: $1 admite um ponto, e $2 volta ao que o falante realmente quer dizer.
  all-the-more-with: $1 diz que certo motivo torna algo ainda mais intenso do que seria sem ele.
  verb-partner-position: "O prefixo ou a palavra que forma uma unidade com o verbo costuma vir logo antes dele. Com uma negação, uma palavra enfatizada ou uma ordem, passa para depois."
  verb-marks-definite-object: "O verbo tem duas séries de terminações: uma para um objeto definido e outra para quando o objeto é indefinido ou não existe."
  verb-after-clitics: "As palavras curtas e átonas ocupam primeiro seu lugar fixo, e o verbo vem depois delas."
