first-sentences:
  title: Primeiras frases
  patterns:
    who-does-what:
      name: Quem faz o quê
      shape: S V O
      notes: subject-before-verb object-after-verb verb-agrees
      forms:
        - falar → eu falo, ela fala, nós falamos, eles falam
        - comer → eu como, ela come, nós comemos, eles comem
    who-someone-is:
      name: Dizer quem alguém é
      shape: S V C
      notes: be-for-identity(ser) verb-agrees no-article
      forms:
        - eu → sou
        - você, ele, ela → é
        - nós → somos
        - vocês, eles, elas → são
  sentences:
    who-does-what.1:
      say: S Mia=mia | V bebe=drink@verb-agrees | O chá=tea .
      not: bebe chá > chá bebe @object-after-verb / bebo chá / beber chá @verb-agrees
    who-does-what.2:
      say: S [ eu=i ] | V falo=speak@verb-agrees | O inglês=english .
      not: falo > fala / falar / falamos @verb-agrees
    who-does-what.3:
      say: S [ nós=we ] | V precisamos=need@verb-agrees | O de=of@verb-takes-preposition(precisar,de) um=INDEFINITE táxi=taxi .
      also:
        - nós precisamos de táxi.
      not: precisamos de > precisam de / precisar de @verb-agrees / precisamos em @verb-takes-preposition(precisar,de)
    who-does-what.4:
      say: S Omar=omar | V compra=buy@verb-agrees | O pão=bread .
      not: compra pão > pão compra @object-after-verb / compro pão / compram pão @verb-agrees
    who-does-what.5:
      say: S as=DEFINITE crianças=child+PLURAL | V comem=eat@verb-agrees | O maçãs=apple+PLURAL .
      also: crianças comem maçãs.
      not: comem > come / como / comer @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V é=be@be-for-identity(ser) | C médica=doctor+FEMININE@no-article .
      not: é médica > médica @word-needed(é) / sou médica @verb-agrees / está médica @word-for-this-sense(ser,estar)
    who-someone-is.2:
      say: S [ eu=i ] | V sou=be@verb-agrees | C estudante=student@no-article .
      not: sou > é / ser @verb-agrees / estou @word-for-this-sense(ser,estar)
    who-someone-is.3:
      say: S [ ele=he ] | V é=be@be-for-identity(ser) | C professor=teacher@no-article .
      not: é professor > professor @word-needed(é) / sou professor / são professor @verb-agrees
    who-someone-is.4:
      say: S [ nós=we ] | V somos=be@verb-agrees | C vizinhos=neighbor+PLURAL@plural-form .
      not: somos vizinhos > somos vizinho @plural-form / são vizinhos / sou vizinhos @verb-agrees
    who-someone-is.5:
      say: S você=you | V é=be@verb-agrees | C [ uma=INDEFINITE@article-agrees ] artista=artist !
      not: é uma > sou uma / são uma @verb-agrees / é um @form-matches-listener
    story.1:
      say: S Tom=tom e=and Mia=mia | V são=be | C vizinhos=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V prepara=prepare>cook | O um=INDEFINITE peixe=fish .
    story.3:
      say: S Mia=mia | V abre=open | O a=DEFINITE janela=window .
    story.4:
      say: S um=INDEFINITE gato=cat | V rouba=steal | O o=DEFINITE peixe=fish !
    story.5:
      say: S Tom=tom e=and Mia=mia | V riem=laugh .
    story.6:
      say: S eles=they | V comem=eat | O pão=bread .
    story.7:
      say: T agora=now | S eles=they | V são=be | C amigos=friend+PLURAL .
  questions:
    - Quem abre a janela? | Mia. | Tom. | O gato.
    - O que Tom e Mia comem? | Pão. | Peixe. | Maçãs.

daily-life:
  title: Dia a dia
  patterns:
    saying-when:
      name: Dizer quando
      shape:
        - S V O T
        - T , S V O
      notes: time-after-verb time-first present-for-habit
      forms:
        - a manhã → de manhã
        - a noite → à noite
        - nove horas → às nove horas
        - o domingo → aos domingos
    saying-where:
      name: Dizer onde
      shape: S V P
      notes: place-after-verb be-for-state(estar) contraction(em,o)
      forms:
        - em + o → no
        - em + a → na
        - de + o → do
        - de + a → da
        - estar → estou, está, estamos, estão
  sentences:
    saying-when.1:
      say: S Nina=nina | V corre=run | T de=in:de@time-marker(de) manhã=morning .
      also: T , S V / S , T , V
      not: de manhã > manhã de @word-before-noun(de) / em manhã / do manhã @fixed-expression(de_manhã)
    saying-when.2:
      say: S [ eu=i ] | V trabalho=work | T hoje=today .
      also: (T S) V
      not: trabalho hoje > trabalho em hoje @word-not-needed(em) / trabalho no hoje @word-not-needed(no) / trabalha hoje @verb-agrees
    saying-when.3:
      say: S o=DEFINITE banco=bank | V abre=open | T às=at:a+DEFINITE@time-marker(às) nove=nine [ horas=oclock ] .
      also: T , S V / S , T , V / T V S
      not: às > nas / no / aos @time-marker(às)
    saying-when.4:
      say: S [ nós=we ] | V jogamos=play | O futebol=soccer | T aos=on:a+DEFINITE@time-marker(aos) domingos=sunday+PLURAL .
      also: (T S) V O / S V T O
      not: aos > a os @contraction(a,os) / às / ao @article-agrees
    saying-when.5:
      say: S [ ele=he ] | V escreve=write | T à=at:a+DEFINITE@time-marker(à) noite=night .
      also: (T S) V
      not: à noite > noite à @word-before-noun(à) / ao noite @article-agrees / em noite @fixed-expression(à_noite)
    saying-where.1:
      say: S Sara=sara | V trabalha=work | P em=at@place-marker(em) [ um=INDEFINITE ] hospital=hospital .
      also: a Sara trabalha em um hospital.
      not: em um > um @word-needed(em) / a um @place-marker(em) / em uma @article-agrees
    saying-where.2:
      say: S [ eu=i ] | V moro=live | P perto=near@place-marker(perto_de) do=of+DEFINITE@contraction(de,o) rio=river .
      not: do > de o @contraction(de,o) / o @fixed-pair(perto,de) / da @article-agrees
    saying-where.3:
      say: S as=DEFINITE chaves=key+PLURAL | V estão=be:estar@be-for-state(estar) | P na=on+DEFINITE@contraction(em,a) mesa=table .
      also: P V S
      not: estão na > são na @word-for-this-sense(estar,ser) / estão em a @contraction(em,a) / está na @verb-agrees
    saying-where.4:
      say: S o=DEFINITE gato=cat | V dorme=sleep | P embaixo=under@place-marker(embaixo_de) da=of+DEFINITE@contraction(de,a) cama=bed .
      also: P , S V / P V S
      not: da > de a @contraction(de,a) / a @fixed-pair(embaixo,de) / do @article-agrees
    saying-where.5:
      say: S [ nós=we ] | V estamos=be:estar@be-for-state(estar) | P em=at@fixed-expression(em_casa) casa=home .
      not: estamos em > somos em @word-for-this-sense(estar,ser) / estamos a @place-marker(em) / estão em @verb-agrees
    story.1:
      say: S Omar=omar | V trabalha=work | P em=at uma=INDEFINITE escola=school .
    story.2:
      say: T hoje=today | S ele=he | V acorda=wake-up | Tb tarde=late-adv .
    story.3:
      say: S ele=he | V toma=take:tomar>eat | O o=DEFINITE café_da_manhã=breakfast | P no=on+DEFINITE ônibus=bus .
    story.4:
      say: T às=at:a+DEFINITE oito=eight horas=oclock , | S ele=he | V está=be:estar | P na=in+DEFINITE sala_de_aula=classroom .
    story.5:
      say: L mas=but | S as=DEFINITE crianças=child+PLURAL | X não=not | V estão=be:estar | P lá=there .
    story.6:
      say: S Sara=sara | V liga=call | T às=at:a+DEFINITE nove=nine horas=oclock .
    story.7:
      say: X Omar=omar , | S hoje=today | V é=be | C feriado=holiday !
  questions:
    - Onde Omar toma o café da manhã? | No ônibus. | Em casa. | Na escola.
    - Quando Sara liga? | Às nove horas. | Às oito horas. | À noite.

yes-and-no:
  title: Sim e não
  patterns:
    saying-no:
      name: Dizer que não
      shape:
        - S não V O
        - S não V C
      notes: negation-with(não) negation-before-verb
      forms:
        - eu como → eu não como
        - nós somos → nós não somos
    yes-no-questions:
      name: Fazer perguntas de sim ou não
      shape:
        - S V O ?
        - S V P ?
      notes: question-by-intonation
      forms:
        - você fala → você fala?
        - o senhor fala → o senhor fala?
        - a senhora fala → a senhora fala?
  sentences:
    saying-no.1:
      say: S [ eu=i ] | X não=not@negation-with(não) | V como=eat | O carne=meat .
      also: O , S X V
      not: não como > como não @negation-before-verb / não come / não comer @verb-agrees
    saying-no.2:
      say: S Mia=mia | X não=not@negation-with(não) | V bebe=drink | O café=coffee .
      also: O , S X V
      not: não bebe > bebe não @negation-before-verb / não bebo @verb-agrees / não é bebe @word-not-needed(é)
    saying-no.3:
      say: X desculpe=sorry , | S [ eu=i ] | Xb não=not@negation-with(não) | V entendo=understand .
      also: S Xb V , X
    saying-no.4:
      say: S [ nós=we ] | X não=not@negation-with(não) | V somos=be | C turistas=tourist+PLURAL .
      not: não somos > somos não @negation-before-verb / não @word-needed(somos) / não são @verb-agrees
    saying-no.5:
      say: S o=DEFINITE celular=phone:o_celular | X não=not@negation-with(não) | V está=be:estar | P na=in+DEFINITE bolsa=bag .
      also: P , S X V
      not: não está > está não @negation-before-verb / não é @word-for-this-sense(estar,ser) / não estão @verb-agrees
    yes-no-questions.1:
      say: S [ a_senhora=you:a_senhora+POLITE@polite-you(a_senhora) ] | V fala=speak@question-by-intonation | O inglês=english ?
      not: fala > falo / falam / falar @verb-agrees
    yes-no-questions.2:
      say: S [ você=you ] | V precisa=need@question-by-intonation | O de=of@verb-takes-preposition(precisar,de) ajuda=help-noun ?
      not: precisa de > preciso de / precisar de @verb-agrees / precisa em @verb-takes-preposition(precisar,de)
    yes-no-questions.3:
      say: S o=DEFINITE trem=train | V para=stop@question-by-intonation | P aqui=here ?
      also: P S V
      not: o trem para > faz o trem parar @question-by-intonation / o trem parar / o trem param @verb-agrees
    yes-no-questions.4:
      say: S Leo=leo | V está=be:estar@question-by-intonation | P no=at+DEFINITE hotel=hotel ?
      not: está no > é no @word-for-this-sense(estar,ser) / estão no @verb-agrees / está na @article-agrees
    yes-no-questions.5:
      say: S [ eles=they ] | V sabem=know@question-by-intonation | O o=DEFINITE endereço=address ?
    story.1:
      say: S o=DEFINITE gato=cat | X não=not | V come=eat , | L2 e=and | S2 o=DEFINITE Sr._Silva=mr-silva | V2 liga=call | R2 para=to Sara=sara .
      clauses: 2=main
    story.2:
      say: S o=DEFINITE gato=cat | V precisa=need | O de=of remédio=medicine ?
    story.3:
      say: X desculpe=sorry , | S eu=i | Xb não=not | V sei=know .
    story.4:
      say: T à=in:a+DEFINITE noite=evening , | S Sara=sara | V vê=see | O Tom=tom e=and o=DEFINITE gato=cat | P no=in+DEFINITE jardim=garden .
    story.5:
      say: X Tom=tom , | S você=you | V dá=give>feed | O comida=food>feed | R para=to o=DEFINITE gato=cat ?
    story.6:
      say: X sim=yes , | L e=and | S a=DEFINITE Mia=mia | Xb também=also | V dá=give>feed | O comida=food>feed | R para=to o=DEFINITE gato=cat .
    story.7:
      say: X Sr._Silva=mr-silva , | S o=DEFINITE gato=cat | Xb não=not | V precisa=need | O de=of médico=doctor !
  questions:
    - Onde Sara vê o gato? | No jardim. | Embaixo da cama. | Perto do rio.
    - Quem dá comida para o gato? | Tom e Mia. | Sara e Omar. | Leo e Nina.

family:
  title: Família
  patterns:
    having-something:
      name: Dizer o que você tem
      shape:
        - S tem O
        - S não tem O
      notes: have-with(ter) stem-changes(ter)
      forms:
        - eu → tenho
        - você, ele, ela → tem
        - nós → temos
        - vocês, eles, elas → têm
    whose-it-is:
      name: Dizer de quem é
      shape:
        - S V minha …
        - S V o … de Sara
        - a … dela V C
      notes: possessive-agrees possession-with(de)
      forms:
        - eu → meu, minha
        - você → seu, sua
        - nós → nosso, nossa
        - ele → dele
        - ela → dela
  sentences:
    having-something.1:
      say: S Tom=tom | V tem=have@have-with(ter) | O [ um=INDEFINITE ] cachorro=dog .
      not: tem > tenho / têm @verb-agrees / há @word-for-this-sense(ter,haver)
    having-something.2:
      say: S [ eu=i ] | V tenho=have@have-with(ter) | O [ um=INDEFINITE ] irmão_mais_velho=older-brother .
      not: tenho um > tem um / ter um @verb-agrees / tenho uma @article-agrees
    having-something.3:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V tem=have@have-with(ter) | O filhos=son+PLURAL>child ?
    having-something.4:
      say: S [ eles=they ] | V têm=have@verb-agrees | O uma=INDEFINITE filha=daughter .
      not: têm uma > tem uma / temos uma @verb-agrees / têm um @article-agrees
    having-something.5:
      say: S [ nós=we ] | X não=not | V temos=have@have-with(ter) | O carro=car@no-article .
      also: O , S X V
      not: não temos > temos não @negation-before-verb / não têm / não tenho @verb-agrees
    whose-it-is.1:
      say: S esta=this | V é=be | C [ a=DEFINITE ] minha=my@possessive-agrees família=family .
      also:
        - C V S
        - V S C
        - esta família é a minha.
      not: minha > meu / minhas @possessive-agrees / eu @form-of-word(eu,minha)
    whose-it-is.2:
      say: S Omar=omar | V é=be | C o=DEFINITE marido=husband de=of@possession-with(de) Sara=sara .
      also:
        - o marido de Sara é Omar.
        - Omar é marido de Sara.
        - o Omar é marido de Sara.
      not: marido de Sara > Sara marido / de Sara marido @owner-after-thing / marido Sara @possession-with(de)
    whose-it-is.3:
      say: S este=this | V é=be | C [ o=DEFINITE ] seu=your@possessive-agrees guarda-chuva=umbrella ?
      also:
        - C V S / V S C
        - este guarda-chuva é o seu?
        - é seu este guarda-chuva?
      not: seu > sua / seus @possessive-agrees / você @form-of-word(você,seu)
    whose-it-is.4:
      say: S a=DEFINITE mãe=mother dela=her@owner-after-thing | V é=be | C enfermeira=nurse+FEMININE .
      not: mãe dela > dela mãe @owner-after-thing / mãe de ela @contraction(de,ela) / mãe ela @form-of-word(ela,dela)
    whose-it-is.5:
      say: S nossos=our@possessive-agrees pais=parent+PLURAL | V têm=have | O [ uma=INDEFINITE ] fazenda=farm .
      not: nossos > nosso / nossas @possessive-agrees / nós @form-of-word(nós,nossos)
    story.1:
      say: S Mia=mia | V encontra=find | O uma=INDEFINITE foto=photo | P no=in+DEFINITE livro=book do=of+DEFINITE Sr._Silva=mr-silva .
    story.2:
      say: P na=in+DEFINITE foto=photo , | S um=INDEFINITE homem=man jovem=young | V está=be:estar | Pb em=on uma=INDEFINITE moto=motorcycle .
    story.3:
      say: S este=this | V é=be | C o=DEFINITE filho=son do_senhor=your:do_senhor+POLITE ?
    story.4:
      say: X não=no , | S esse=that:esse | V sou=be | C eu=i !
    story.5:
      say: S a=DEFINITE moto=motorcycle | V está=be:estar | P na=in+DEFINITE minha=my garagem=garage , | L2 e=and | S2 eu=i | V2 tenho=have | O2 a=DEFINITE chave=key .
      clauses: 2=main
    story.6:
      say: S a_senhora=you:a_senhora+POLITE | V tem=have | O tempo=time | T hoje=today ?
    story.7:
      say: T à=in:a+DEFINITE tarde=afternoon , | S os=DEFINITE vizinhos=neighbor+PLURAL | V veem=see | O Mia=mia e=and o=DEFINITE Sr._Silva=mr-silva | P na=on+DEFINITE moto=motorcycle !
  questions:
    - Onde Mia encontra a foto? | Em um livro. | Em uma bolsa. | Na garagem.
    - Quem é o homem da foto? | O Sr. Silva. | O filho do Sr. Silva. | O marido de Sara.

at-home:
  title: Em casa
  patterns:
    describing-things:
      name: Dizer como algo é ou está
      shape:
        - S é C
        - S está C
      notes: be-for-identity(ser) be-for-state(estar) adjective-agrees
      forms:
        - pequeno → pequena
        - limpo → limpa, limpos, limpas
    what-is-there:
      name: Dizer o que há em um lugar
      shape:
        - há O P
        - tem O P
        - não tem O P
      notes: existence-with(há) existence-with(tem) impersonal-no-subject
      forms:
        - há uma xícara → há xícaras
        - tem leite → não tem leite
  sentences:
    describing-things.1:
      say: S a=DEFINITE cozinha=kitchen | V é=be | C pequena=small@adjective-agrees .
      also: V C S
      not: é pequena > é pequeno / é pequenas @adjective-agrees / são pequena @verb-agrees
    describing-things.2:
      say: S a=DEFINITE água=water | V está=be:estar@be-for-state(estar) | C fria=cold@adjective-agrees .
      also: V C S
      not: está fria > está frio / está frias @adjective-agrees / tem fria @be-for-state(estar)
    describing-things.3:
      say: S [ a=DEFINITE ] sua=your casa=house | V é=be | C linda=beautiful@adjective-agrees !
      also: V C S
      not: linda > lindo / lindas / lindos @adjective-agrees
    describing-things.4:
      say: S as=DEFINITE toalhas=towel+PLURAL | V estão=be:estar@be-for-state(estar) | C limpas=clean@adjective-agrees ?
      also: V C S
      not: estão limpas > estão limpos / estão limpa @adjective-agrees / está limpas @verb-agrees
    describing-things.5:
      say: S [ eu=i ] | V estou=be:estar@be-for-state(estar) | C muito=very@word-never-changes(muito) cansada=tired@form-matches-speaker .
      not: muito cansada > muita cansada @word-never-changes(muito) / muito cansado @form-matches-speaker / cansada muito @word-before-word(muito,cansada)
    what-is-there.1:
      say: V há=exist@existence-with(há) | O@existing-thing-after-verb uma=INDEFINITE árvore=tree | P no=in+DEFINITE jardim=garden .
      also:
        - P V O / V P O
      not: há uma > é uma / haver uma @existence-with(há) / há um @article-agrees
      notes: impersonal-no-subject
    what-is-there.2:
      say: V há=exist@word-never-changes(há) | O@existing-thing-after-verb xícaras=cup+PLURAL | P na=on+DEFINITE prateleira=shelf .
      also: P V O / V P O
      not: há > hão @word-never-changes(há) / haver @existence-with(há) / elas há @impersonal-no-subject
    what-is-there.3:
      say: V tem=have>exist@existence-with(tem) | O@existing-thing-after-verb chuveiro=shower | P no=in+DEFINITE banheiro=bathroom ?
      also: P V O
    what-is-there.4:
      say: X não=not>none+not | V tem=have>exist@absence-with(não_tem) | O@existing-thing-after-verb leite=milk | P na=in+DEFINITE geladeira=fridge .
      also: P X V O
      not: não tem > tem não @negation-before-verb / não está / não ter @absence-with(não_tem)
    what-is-there.5:
      say: V tem=have>exist@existence-with(tem) | O@existing-thing-after-verb um=INDEFINITE rato=mouse | P no=in+DEFINITE meu=my quarto=room !
      also:
        - P V O
        - tem rato no meu quarto!
        - no meu quarto tem rato!
        - meu quarto tem um rato!
      not: tem um > têm um @word-never-changes(tem) / ter um @existence-with(tem) / tem uma @article-agrees
    story.1:
      say: S o=DEFINITE apartamento=apartment de=of Mia=mia | V é=be | C bonito=nice , | L2 mas=but | X2 não=not>none+not | V2 tem=have>exist | O2 cadeiras=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: S hoje=today | V é=be | C o=DEFINITE aniversário=birthday dela=her , | L2 e=and | S2 ela=she | V2 está=be:estar | C2 sozinha=alone .
      clauses: 2=main
    story.3:
      say: T à=in:a+DEFINITE noite=evening , | S ela=she | V ouve=hear | O um=INDEFINITE barulho=noise .
    story.4:
      say: V tem=have>exist | O@existing-thing-after-verb gente=people:a_gente | P na=at+DEFINITE porta=door !
    story.5:
      say: V são=be+they | C os=DEFINITE vizinhos=neighbor+PLURAL dela=her .
    story.6:
      say: S Tom=tom | V traz=bring | O um=INDEFINITE bolo=cake , | L2 e=and | S2 cada_um=everyone:cada_um | V2 traz=bring | O2 uma=INDEFINITE cadeira=chair .
      clauses: 2=main
    story.7:
      say: T agora=now | S o=DEFINITE apartamento=apartment | V está=be:estar | C cheio=full , | L2 e=and | S2 Mia=mia | V2 está=be:estar | C2 feliz=happy .
      clauses: 2=main
  questions:
    - Quem está na porta? | Os vizinhos de Mia. | Os pais de Mia. | O irmão mais velho de Mia.
    - O que cada um traz? | Uma cadeira. | Uma xícara. | Um livro.

food:
  title: Comida
  patterns:
    liking-things:
      name: Dizer do que você gosta
      shape:
        - S gosta de O
        - S não gosta de O
        - S adora O
      notes: like-with(gostar) verb-takes-preposition(gostar,de)
      forms:
        - gostar → gosto, gosta, gostamos, gostam
        - de + este → deste
    wanting-and-ordering:
      name: Querer e fazer pedidos
      shape:
        - S quer O
        - S queria O , por favor
      notes: want-with(querer) request-with(queria)
      forms:
        - querer → quero, quer, queremos, querem
        - eu quero → eu queria
        - nós queremos → nós queríamos
  sentences:
    liking-things.1:
      say: S [ eu=i ] | V gosto=like@like-with(gostar) | O de=of@verb-takes-preposition(gostar,de) chocolate=chocolate .
      not: eu gosto de > eu gosto @verb-takes-preposition(gostar,de) / me gosta de @like-with(gostar) / eu gosta de @verb-agrees
    liking-things.2:
      say: S [ você=you ] | V gosta=like@like-with(gostar) | O de=of@verb-takes-preposition(gostar,de) queijo=cheese ?
      not: gosta de > gosta / gosta em @verb-takes-preposition(gostar,de) / gosto de @verb-agrees
    liking-things.3:
      say: S minha=my filha=daughter | X não=not | V gosta=like | O de=of@verb-takes-preposition(gostar,de) legumes=vegetable+PLURAL .
      also: O , S X V
    liking-things.4:
      say: S [ nós=we ] | V gostamos=like@like-with(gostar) | O deste=of+this@contraction(de,este) restaurante=restaurant .
      not: deste > este @verb-takes-preposition(gostar,de) / de este @contraction(de,este) / desta @word-agrees-with(deste,restaurante)
    liking-things.5:
      say: S as=DEFINITE crianças=child+PLURAL | V adoram=love:adorar@verb-takes-direct-object(adorar) | O sorvete=ice-cream .
      also: crianças adoram sorvete.
      not: adoram > adoram de @verb-takes-direct-object(adorar) / adora / adorar @verb-agrees
    wanting-and-ordering.1:
      say: S [ eu=i ] | V quero=want@want-with(querer) | O um=INDEFINITE sanduíche=sandwich .
      also: eu quero sanduíche.
      not: quero > quero de @verb-takes-direct-object(querer) / quer / querer @verb-agrees
    wanting-and-ordering.2:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V quer=want@want-with(querer) | O açúcar=sugar ?
      not: quer > quero / querem @verb-agrees / quer de @verb-takes-direct-object(querer)
    wanting-and-ordering.3:
      say: S [ ela=she ] | X não=not | V quer=want@want-with(querer) | O arroz=rice .
      also: O , S X V
      not: não quer > quer não @negation-before-verb / não quero / não querer @verb-agrees
    wanting-and-ordering.4:
      say: S [ eu=i ] | V queria=want+POLITE@request-with(queria) | O uma=INDEFINITE salada=salad , | X [ por_favor=please ] .
      also:
        - X , S V O / S V , X , O
        - eu queria salada, por favor.
      not: queria uma > queria de uma @verb-takes-direct-object(querer) / queriam uma @verb-agrees / queria um @article-agrees
    wanting-and-ordering.5:
      say: S [ nós=we ] | V queríamos=want+POLITE@request-with(queríamos) | O suco=juice , | X [ por_favor=please ] .
      also: X , S V O / S V , X , O
    story.1:
      say: S Sara=sara | V está=be:estar | C com=with fome=hunger>hungry | L2 e=and | V2 quer=want | O2 sopa=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V cozinha=cook , | L2 mas=but | S2 a=DEFINITE sopa=soup dele=his | V2 está=be:estar | C2 muito=very salgada=salty .
      clauses: 2=main
    story.3:
      say: S você=you | V gosta=like | O da=of+DEFINITE minha=my sopa=soup ?
    story.4:
      say: S eu=i | V gosto=like | O da=of+DEFINITE tigela=bowl .
    story.5:
      say: S Omar=omar | V prova=taste-verb | O a=DEFINITE sopa=soup | L2 e=and | V2 liga=call | R2 para=to um=INDEFINITE restaurante=restaurant .
      clauses: 2=main
    story.6:
      say: S nós=we | V queríamos=want+POLITE | O uma=INDEFINITE pizza=pizza , | X por_favor=please .
    story.7:
      say: S o=DEFINITE garçom=waiter | T já=already | V sabe=know | O o=DEFINITE endereço=address deles=their .
  questions:
    - Do que Sara gosta? | Da tigela. | Da sopa. | Do pão.
    - O que Omar pede? | Uma pizza. | Uma salada. | Arroz.

shopping:
  title: Compras
  patterns:
    what-kind:
      name: Dizer de que tipo
      shape:
        - S V uma … branca
        - S V … novos
      notes: adjective-after-noun adjective-agrees
      forms:
        - branco → uma camisa branca
        - novo → sapatos novos
        - bom → um bom preço
    counting-and-amounts:
      name: Números e quantidades
      shape:
        - S V três …
        - S V duas garrafas de …
      notes: word-before-noun(três) plural-form
      forms:
        - um ovo → seis ovos
        - dois ovos → duas garrafas
        - muitos ovos → muitas lojas
        - dinheiro → um pouco de dinheiro
  sentences:
    what-kind.1:
      say: S [ eu=i ] | V quero=want | O uma=INDEFINITE camisa=shirt branca=white@adjective-after-noun .
      also: eu quero camisa branca.
      not: camisa branca > branca camisa @adjective-after-noun / camisa branco / camisa brancas @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V precisa=need | O de=of sapatos=shoe+PLURAL novos=new@adjective-agrees .
      also: Nina precisa de novos sapatos.
      not: novos > novo / novas / nova @adjective-agrees
    what-kind.3:
      say: S [ o_senhor=you:o_senhor+POLITE@polite-you(o_senhor) ] | V tem=have | O uma=INDEFINITE caixa=box grande=big@adjective-after-noun ?
      also:
        - o senhor tem caixa grande?
        - o senhor tem uma grande caixa?
      not: uma caixa grande > uma caixa grandes @adjective-agrees / grande uma caixa @adjective-after-noun / um caixa grande @article-agrees
    what-kind.4:
      say: S [ ela=she ] | V gosta=like | O do=of+DEFINITE vestido=dress vermelho=red@adjective-after-noun .
      not: vestido vermelho > vermelho vestido @adjective-after-noun / vestido vermelha / vestido vermelhos @adjective-agrees
    what-kind.5:
      say: S esse=that:esse | V é=be | C um=INDEFINITE bom=good@adjective-agrees preço=price .
      also:
        - esse é um preço bom.
        - esse preço é bom.
        - é bom esse preço.
        - é um bom preço.
        - é um preço bom.
        - V C , S
      not: bom > boa / bons @adjective-agrees / bem @word-for-this-sense(bom,bem)
    counting-and-amounts.1:
      say: S Tom=tom | V compra=buy | O três=three@word-before-noun(três) tomates=tomato+PLURAL@plural-form .
      not: três tomates > três tomate @plural-form / tomates três @word-before-noun(três) / três de tomates @word-not-needed(de)
    counting-and-amounts.2:
      say: S [ nós=we ] | V precisamos=need | O de=of seis=six@word-before-noun(seis) ovos=egg+PLURAL@plural-form .
    counting-and-amounts.3:
      say: S [ eu=i ] | V queria=want+POLITE | O duas=two@word-agrees-with(duas,garrafas) garrafas=bottle+PLURAL de=of água=water .
      not: duas garrafas de > dois garrafas de @word-agrees-with(duas,garrafas) / duas garrafa de @plural-form / duas garrafas @word-needed(de)
    counting-and-amounts.4:
      say: V há=exist | O@existing-thing-after-verb muitas=many@word-agrees-with(muitas,lojas) lojas=store+PLURAL | P nesta=on+this@contraction(em,esta) rua=street .
      also: P V O / V P O
      not: muitas > muitos / muito @word-agrees-with(muitas,lojas) / muitas de @word-not-needed(de)
    counting-and-amounts.5:
      say: S [ eu=i ] | V tenho=have | O um_pouco=a-little de=of@word-needed(de) dinheiro=money .
      not: de dinheiro > dinheiro / o dinheiro @word-needed(de) / dinheiro de @word-before-noun(de)
    story.1:
      say: S Leo=leo | V quer=want | O um=INDEFINITE casaco=coat novo=new .
    story.2:
      say: S ele=he e=and Mia=mia | V estão=be:estar | P em=in uma=INDEFINITE loja=store cara=expensive .
    story.3:
      say: S Leo=leo | V experimenta=try-on | O cinco=five casacos=coat+PLURAL pretos=black e=and quatro=four casacos=coat+PLURAL azuis=blue .
    story.4:
      say: S ele=he | X não=not | V gosta=like | O desses=of+this:esse casacos=coat+PLURAL .
    story.5:
      say: T então=then | S ele=he | V vê=see | O um=INDEFINITE casaco=coat marrom=brown | P em=on uma=INDEFINITE cadeira=chair .
    story.6:
      say: S eu=i | V quero=want | O este=this casaco=coat lindo=beautiful !
    story.7:
      say: X Leo=leo , | S esse=that:esse | V é=be | C o=DEFINITE seu=your casaco=coat velho=old .
  questions:
    - Quantos casacos pretos Leo experimenta? | Cinco. | Quatro. | Dois.
    - De qual casaco Leo gosta? | Do casaco velho dele. | De um casaco azul. | Do casaco de Mia.

getting-to-know-you:
  title: Conhecendo pessoas
  patterns:
    asking-what-who:
      name: Perguntar o quê e quem
      shape:
        - o_que S V ?
        - qual é S ?
        - quem V O ?
      notes: question-word-first
      forms:
        - você estuda → o que você estuda?
        - o seu nome → qual é o seu nome?
        - ela tem → quem tem?
    asking-where-when:
      name: Perguntar onde e quando
      shape:
        - onde S V ?
        - quando S V ?
        - onde fica S ?
      notes: question-word-first
      forms:
        - você mora → onde você mora?
        - a festa começa → quando começa a festa?
        - o banheiro → onde fica o banheiro?
  sentences:
    asking-what-who.1:
      say: O o_que=what | S [ você=you ] | V estuda=study ?
      also: S V O
      not: o_que você estuda > o_que você estudar / o_que você estudo @verb-agrees / o_que faz você estuda @word-not-needed(faz)
    asking-what-who.2:
      say: C qual=which>what@word-for-this-sense(qual,o_que) | V é=be | S [ o=DEFINITE ] seu=your nome=name ?
      also:
        - C S ~V
        - S V C / S , C V
      not: qual é > que é @word-for-this-sense(qual,que) / quem é @word-for-this-sense(qual,quem) / qual está @word-for-this-sense(ser,estar)
    asking-what-who.3:
      say: C quem=who | V é=be | S aquela=that mulher=woman alta=tall ?
      also: S V C / S , C V
      not: quem é > que é @word-for-this-sense(quem,que) / quem está @word-for-this-sense(ser,estar) / quem são @verb-agrees
    asking-what-who.4:
      say: O o_que=what | V significa=mean | S esta=this palavra=word ?
      also: O S V / S V O / S , O V
      not: o_que significa > quem significa @word-for-this-sense(o_que,quem) / o_que significam / o_que significar @verb-agrees
    asking-what-who.5:
      say: S quem=who | V tem=have | O [ uma=INDEFINITE ] pergunta=question ?
    asking-where-when.1:
      say: P onde=where | S [ você=you ] | V mora=live ?
      also: S V P
      not: onde você mora > onde você moro / onde você morar @verb-agrees / onde está você mora @word-not-needed(está)
    asking-where-when.2:
      say: T quando=when | V começa=start | S a=DEFINITE festa=party ?
      also: T S V / S V T / S , T V
      not: quando começa > quanto começa @word-for-this-sense(quando,quanto) / quando começam @verb-agrees / em quando começa @word-not-needed(em)
    asking-where-when.3:
      say: P onde=where | V fica=stay>be | S o=DEFINITE banheiro=restroom ?
      also: S V P / P S V / S , P V
      not: onde fica > onde ficam / onde ficar @verb-agrees / em onde fica @word-not-needed(em)
    asking-where-when.4:
      say: T quando=when | S a=DEFINITE biblioteca=library | V fecha=close ?
      also: T V S / S V T / S , T V
    asking-where-when.5:
      say: P onde=where | V estão=be:estar | S [ os=DEFINITE ] nossos=our convidados=guest+PLURAL ?
      also: S V P / P S V / S , P V
      not: estão > são @word-for-this-sense(estar,ser) / está / estamos @verb-agrees
    story.1:
      say: S Leo=leo | V conversa=talk | M com=with uma=INDEFINITE mulher=woman | P no=on+DEFINITE trem=train .
    story.2:
      say: P onde=where | S a_senhora=you:a_senhora+POLITE | V trabalha=work ?
    story.3:
      say: S eu=i | V trabalho=work | P em=in um=INDEFINITE escritório=office | Pb perto=near da=of+DEFINITE ponte=bridge velha=old .
    story.4:
      say: S minha=my irmã_mais_nova=younger-sister | X também=also | V trabalha=work | P lá=there , | L2 e=and | S2 a=DEFINITE chefe=boss dela=her | V2 é=be | C2 muito=very rígida=strict !
      clauses: 2=main
    story.5:
      say: C qual=which>what | V é=be | S o=DEFINITE nome=name da=of+DEFINITE sua=your irmã_mais_nova=younger-sister ?
    story.6:
      say: S o=DEFINITE nome=name dela=her | V é=be | C Mia=mia .
    story.7:
      say: S eu=i | V sou=be | C a=DEFINITE chefe=boss muito=very rígida=strict dela=her .
  questions:
    - Onde fica o escritório? | Perto da ponte. | Perto da biblioteca. | Perto do hotel.
    - Quem é a mulher no trem? | A chefe de Mia. | A médica de Mia. | A vizinha de Mia.

in-town:
  title: Na cidade
  patterns:
    going-and-coming:
      name: Ir a um lugar e vir de um lugar
      shape:
        - S V a …
        - S V para …
        - S V de … até …
      notes: destination-marker(a) destination-marker(para) source-marker(de)
      forms:
        - ir → vou, vai, vamos, vão
        - a + o → ao
        - a + a → à
    giving-instructions:
      name: Dar instruções
      shape:
        - V O , por favor
        - não V O
      notes: command-form verb-first-in-command negative-command-with(não)
      forms:
        - olhar → olhe, olhem
        - abrir → abra, abram
        - esquecer → não esqueça
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V vai=go | P ao=to:a+DEFINITE@destination-marker(a) mercado=market .
      also: o Tom vai ao mercado.
      not: ao > a o @contraction(a,o) / o @destination-marker(a) / à @article-agrees
    going-and-coming.2:
      say: S este=this trem=train | V vem=come | P de=from@source-marker(de) Paris=paris .
      not: vem de > vem / vem em @source-marker(de) / vêm de @verb-agrees
    going-and-coming.3:
      say: S este=this ônibus=bus | V vai=go | P para=to@destination-marker(para) o=DEFINITE aeroporto=airport ?
      not: vai para > vai @destination-marker(para) / vai por @word-for-this-sense(para,por) / vão para @verb-agrees
    going-and-coming.4:
      say: S [ nós=we ] | V vamos=go | P à=to:a+DEFINITE@contraction(a,a) praia=beach | T aos=on:a+DEFINITE sábados=saturday+PLURAL .
      also: (T S) V P / S V T P
      not: à > a a @contraction(a,a) / ao / às @article-agrees
    going-and-coming.5:
      say: S [ eu=i ] | V vou=go>walk | M a=by:a pé=foot>walk@fixed-expression(a_pé) | P da=from+DEFINITE@source-marker(de) estação=station | Pb até=until>to@destination-marker(até) o=DEFINITE escritório=office .
      also: S V (M P Pb) / P Pb , S V M / P , S V (M Pb)
    giving-instructions.1:
      say: V abra=open+IMPERATIVE@command-form | O a=DEFINITE porta=door , | X [ por_favor=please ] .
      also: X , V O / V , X , O
      not: abra > abro / abrindo / aberta @command-form
    giving-instructions.2:
      say: V vire=turn+IMPERATIVE@command-form | P à_direita=right-direction | Pb na=at+DEFINITE esquina=corner .
      also: Pb , V P / V Pb P
      not: vire > viro / virando @command-form / virem @form-matches-listener
    giving-instructions.3:
      say: V olhe=look+IMPERATIVE@command-form | O o=DEFINITE mapa=map .
    giving-instructions.4:
      say: X não=not@negative-command-with(não) | V esqueça=forget+IMPERATIVE | O a=DEFINITE sua=your passagem=ticket !
      also:
        - não esqueça sua passagem!
        - não esqueça a passagem!
      not: não esqueça > esqueça não @negation-before-verb / não esqueço / não esquecendo @command-form
    giving-instructions.5:
      say: V esperem=wait+IMPERATIVE+PLURAL@form-matches-listener | P aqui=here , | X [ por_favor=please ] .
      also: X , V P / V , X , P
      not: esperem > espere @form-matches-listener / esperam / esperando @command-form
    story.1:
      say: S Mia=mia | V vai=go | P ao=to:a+DEFINITE parque=park | M com=with o=DEFINITE cachorro=dog de=of Tom=tom .
    story.2:
      say: S ela=she | V esquece=forget | O o=DEFINITE caminho=way-route de=of casa=home | L2 e=and | V2 liga=call | R2 para=to Tom=tom .
      clauses: 2=main
    story.3:
      say: X não=not | V se=REFLEXIVE preocupe=worry+IMPERATIVE , | V2 siga=follow+IMPERATIVE | O2 o=DEFINITE cachorro=dog .
      clauses: 2=main
    story.4:
      say: S o=DEFINITE cachorro=dog | V corre=run | P do=from+DEFINITE parque=park | Pb até=until>to o=DEFINITE mercado=market .
    story.5:
      say: P lá=there , | S o=DEFINITE cachorro=dog | V senta=sit:sentar | L2 e=and | V2 olha=look | O2 para=to>at um=INDEFINITE osso=bone grande=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V espera=wait | T@duration-after-verb dez=ten minutos=minute+PLURAL | L2 e=and | T2 depois=then:depois | V2 compra=buy | O2 o=DEFINITE osso=bone .
      clauses: 2=main
    story.7:
      say: T agora=now | S o=DEFINITE cachorro=dog | V lembra=remember | O o=DEFINITE caminho=way-route de=of casa=home !
  questions:
    - Para onde o cachorro corre? | Para o mercado. | Para a estação. | Para a praia.
    - O que Mia compra? | Um osso. | Um mapa. | Uma passagem.

free-time:
  title: Tempo livre
  patterns:
    being-able:
      name: Dizer o que você sabe ou pode fazer
      shape:
        - S sabe V
        - S pode V
        - S não sabe V
      notes: skill-or-possibility(saber,poder) one-verb-changes
      forms:
        - saber → sei, sabe, sabemos, sabem
        - poder → posso, pode, podemos, podem
    how-often:
      name: Dizer com que frequência
      shape:
        - S sempre V O
        - S V O T
      notes: frequency-before-verb time-after-verb present-for-habit
      forms:
        - eu leio → eu sempre leio
        - eu leio → eu leio todos os dias
  sentences:
    being-able.1:
      say: S [ eu=i ] | V sei=know>can@skill-or-possibility(saber,poder) nadar=swim .
      not: sei nadar > sei nado @one-verb-changes / sabe nadar @verb-agrees / sei de nadar @word-not-needed(de)
    being-able.2:
      say: S Omar=omar | V sabe=know>can@skill-or-possibility(saber,poder) tocar=play-music | O violão=guitar .
      not: tocar > jogar @word-for-this-sense(tocar,jogar) / tocando @verb-form-after(sabe,INFINITIVE) / a tocar @word-not-needed(a)
    being-able.3:
      say: S [ você=you ] | V sabe=know>can@ability-with(saber) dançar=dance ?
    being-able.4:
      say: S meu=my pai=father | X não=not | V sabe=know>can@ability-with(saber) cantar=sing .
      not: não sabe cantar > não sabe de cantar @word-not-needed(de) / não sabe cantando @verb-form-after(sabe,INFINITIVE) / não sei cantar @verb-agrees
    being-able.5:
      say: S [ nós=we ] | V podemos=can@skill-or-possibility(saber,poder) vir=come | T amanhã=tomorrow .
      also: (T S) V
      not: podemos vir > sabemos vir @skill-or-possibility(saber,poder) / podemos vimos @one-verb-changes / podem vir @verb-agrees
    how-often.1:
      say: S Leo=leo | V viaja=travel@present-for-habit | T com_frequência=often .
      also: (T S) V
      not: viaja > viajo / viajar @verb-agrees / viajando @present-for-habit
    how-often.2:
      say: S [ eu=i ] | V leio=read | T todos=all>every@fixed-expression(todos_os_dias) os=DEFINITE dias=day+PLURAL .
      also: (T S) V
      not: todos os dias > todos dias @word-needed(os) / os todos dias @word-before-word(todos,os) / todas as dias @noun-gender(dia,MASCULINE)
    how-often.3:
      say: T às_vezes=sometimes | S [ nós=we ] | V vemos=see>watch@present-for-habit | O filmes=movie+PLURAL antigos=old:antigo .
      also: S T V O / S V (O T)
    how-often.4:
      say: S [ ela=she ] | T sempre=always | V escuta=listen@present-for-habit | O música=music | P no=in+DEFINITE carro=car .
      also: S (T V) O P / P , S (T V) O
      not: escuta > escuta de @verb-takes-direct-object(escutar) / escuto @verb-agrees / escutando @present-for-habit
    how-often.5:
      say: S [ elas=they+FEMININE ] | V jogam=play | O tênis=tennis | T@duration-after-verb uma_vez=once por=every:por@fixed-expression(uma_vez_por_semana) semana=week .
      also: (T S) V O / S V T O
      not: por > para / de / uma @fixed-expression(uma_vez_por_semana)
    story.1:
      say: S Nina=nina | V vai=go | P ao=to:a+DEFINITE rio=river | T com_frequência=often , | L2 mas=but | X2 não=not | V2 sabe=know+she>can+she nadar=swim .
      clauses: 2=main
    story.2:
      say: S o=DEFINITE Sr._Silva=mr-silva | V nada=swim | P lá=there | T todas=all>every as=DEFINITE manhãs=morning+PLURAL .
    story.3:
      say: S o_senhor=you:o_senhor+POLITE | V pode=can | O me=i+OBJECT@pronoun-before-verb | Vb ensinar=teach ?
    story.4:
      say: 'X sim=yes , | L mas=but | S eu=i | Xb também=also | V preciso=need | O de=of ajuda=help-noun : | X2 não=not | V2 sei=know+i>can+i enviar=send | O2 fotos=photo+PLURAL .'
      clauses: 2=main
    story.5:
      say: S eles=they | V praticam=practice-verb | M juntos=together | T todos=all>every os=DEFINITE sábados=saturday+PLURAL .
    story.6:
      say: T agora=now | S Nina=nina | V sabe=know>can nadar=swim .
    story.7:
      say: L e=and | S o=DEFINITE Sr._Silva=mr-silva | V envia=send | O vinte=twenty fotos=photo+PLURAL do=of+DEFINITE gato=cat dele=his | T todos=all>every os=DEFINITE dias=day+PLURAL !
  questions:
    - Com que frequência Nina e o Sr. Silva praticam juntos? | Todos os sábados. | Todas as manhãs. | Todos os domingos.
    - O que aparece nas fotos do Sr. Silva? | O gato dele. | O jardim dele. | O rio.
