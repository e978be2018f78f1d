people-and-things:
  title: Pessoas e coisas
  patterns:
    one-who-does:
      name: Descrever alguém ou algo pelo que faz
      shape:
        - S V O que V O
        - S que V … V C
      notes: relative-with(que) relative-after-noun word-never-changes(que)
      forms: a mulher mora aqui → a mulher que mora aqui
    thing-acted-on:
      name: Descrever algo pelo que fazem com ele
      shape:
        - S que S V … V C
        - S V O que S V
      notes: relative-with(que) word-needed(que) relative-word-first
      forms: Tom fez a torta → a torta que Tom fez
  sentences:
    one-who-does.1:
      say: S [ eu=i ] | V conheço=know-person | O um=INDEFINITE mecânico=mechanic | S2 que=RELATIVE@relative-with(que) | V2 conserta=repair | O2 motos=motorcycle+PLURAL antigas=old:antigo .
      clauses: 2=in-O
      not: que > quem @word-for-this-sense(que,quem) / qual / cujo @relative-with(que)
    one-who-does.2:
      say: S a=DEFINITE mulher=woman | S2 que=RELATIVE@relative-with(que) | V2 mora=live | P2 no_andar_de_cima=upstairs | V é=be | C arquiteta=architect+FEMININE .
      clauses: 2=in-S
      also: V C S S2 V2 P2
      not: que mora > quem mora @word-for-this-sense(que,quem) / mora @word-needed(que) / que moram @verb-agrees
    one-who-does.3:
      say: S esta=this | V é=be | C a=DEFINITE balsa=ferry | S2 que=RELATIVE@relative-with(que) | V2 vai=go | P2 para=to a=DEFINITE ilha=island ?
      clauses: 2=in-C
      also:
        - V S C S2 V2 P2 / C S2 V2 P2 V S
        - esta balsa é a que vai para a ilha?
        - é esta balsa que vai para a ilha?
    one-who-does.4:
      say: S [ nós=we ] | V precisamos=need | O de=of voluntários=volunteer+PLURAL | S2 que=RELATIVE@relative-with(que) | V2 falem=speak+SUBJUNCTIVE@subjunctive-for-unreal | O2 duas=two línguas=language+PLURAL | M2 fluentemente=fluently .
      clauses: 2=in-O
      also: S V O S2 V2 M2 O2
      not: que falem > quem falem @word-for-this-sense(que,quem) / que fale / que falar @verb-agrees
    one-who-does.5:
      say: S meus=my vizinhos=neighbor+PLURAL | V têm=have | O um=INDEFINITE cachorrinho=puppy | S2 que=RELATIVE@relative-with(que) | V2 late=bark | T2 a=DEFINITE noite=night toda=all .
      clauses: 2=in-O
      also: meus vizinhos têm um cachorrinho que late toda a noite.
    thing-acted-on.1:
      say: S a=DEFINITE torta=pie | O2 que=RELATIVE@relative-with(que) | S2 Tom=tom | V2 fez=make+PAST>bake | V está=be:estar | C deliciosa=delicious .
      clauses: 2=in-S
      also: V C S O2 S2 V2
      not: que Tom > Tom @word-needed(que) / qual Tom / quem Tom @relative-with(que)
    thing-acted-on.2:
      say: S [ eu=i ] | X não=not | V consigo=can:conseguir abrir=open | O o=DEFINITE documento=document | O2 que=RELATIVE@relative-with(que) | S2 [ a_senhora=you:a_senhora+POLITE ] | V2 enviou=send+PAST .
      clauses: 2=in-O
      also: O O2 S2 V2 , S X V
      not: que a_senhora enviou > a_senhora enviou @word-needed(que) / que a_senhora o enviou @word-not-needed(o) / qual a_senhora enviou @relative-with(que)
    thing-acted-on.3:
      say: S Sara=sara | V está=be:estar>PROGRESSIVE usando=wear+GERUND | O o=DEFINITE colar=necklace | O2 que=RELATIVE@relative-with(que) | S2 Omar=omar | V2 deu=give+PAST | R2 [ para=to ela=she ] .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S o=DEFINITE contador=accountant | O2 que=RELATIVE@relative-with(que) | S2 [ nós=we ] | V2 contratamos=hire+PAST | V é=be | C muito=very confiável=reliable .
      clauses: 2=in-S
      also: V C S O2 S2 V2
      not: contador que > contador @word-needed(que) / contador quem @word-for-this-sense(que,quem) / contador cujo @relative-with(que)
    thing-acted-on.5:
      say: P onde=where | V estão=be:estar | S as=DEFINITE lembrancinhas=souvenir+PLURAL | O2 que=RELATIVE@relative-with(que) | S2 [ você=you ] | V2 comprou=buy+PAST ?
      clauses: 2=in-S
      also: S O2 S2 V2 (V P)
    story.1:
      say: S Mia=mia | X não=not | V consegue=can:conseguir encontrar=find | O as=DEFINITE luvas=glove+PLURAL | O2 que=RELATIVE | V2 tricotou=knit+PAST+she | T2 no=in+DEFINITE inverno=winter passado=last-previous .
      clauses: 2=in-O
    story.2:
      say: S ela=she | V pergunta=ask | R ao=to:a+DEFINITE Sr._Silva=mr-silva , o=DEFINITE vizinho=neighbor | S2 que=RELATIVE | V2 repara=notice:reparar | O2 em=in tudo=everything .
      clauses: 2=in-R
    story.3:
      say: S eu=i | V conheço=know-person | O uma=INDEFINITE ladra=thief+FEMININE | S2 que=RELATIVE | V2 rouba=steal | O2 coisas=thing+PLURAL macias=soft e=and quentinhas=warm:quentinho .
      clauses: 2=in-O
    story.4:
      say: P no=in+DEFINITE porão=basement dele=his , | S três=three gatinhos=kitten+PLURAL minúsculos=tiny | V estão=be:estar>PROGRESSIVE dormindo=sleep+GERUND | Pb em_cima=on:em_cima_de das=of+DEFINITE luvas=glove+PLURAL .
    story.5:
      say: S Mia=mia | V perdoa=forgive | O a=DEFINITE mãe=mother deles=their | L2 e=and | X2 ainda=still>also | V2 traz=bring | O2 um=INDEFINITE cachecol=scarf | R2 para=to ela=she .
      clauses: 2=main
  questions:
    - Onde estão as luvas? | Em um porão. | Em um jardim. | Embaixo de uma cama.
    - O que Mia traz para a mãe dos gatinhos? | Um cachecol. | Um pouco de leite. | Um travesseiro.

arrangements:
  title: Combinados
  patterns:
    real-condition:
      name: Dizer o que acontece sob uma condição
      shape:
        - se S V , S vai V
        - S V se S V
      notes: condition-with(se) subjunctive-for-future(se)
      forms:
        - chover → se chover
        - eles servem → se eles servirem
        - ter → se tiver
        - ser → se for
    exception-or-requirement:
      name: Indicar a única exceção ou exigência
      shape:
        - S V a_menos_que S V
        - S V desde_que S V
      notes: unless-with(a_menos_que) as-long-as-with(desde_que) form-needed(SUBJUNCTIVE)
      forms:
        - é → seja
        - dirige → dirija
        - temos → tenhamos
        - há → haja
  sentences:
    real-condition.1:
      say: L2 se=if@condition-with(se) | V2 chover=rain-verb+FUTURE+SUBJUNCTIVE@subjunctive-for-future(se) | T2 amanhã=tomorrow , | S [ nós=we ] | V vamos=go>FUTURE cancelar=cancel | O o=DEFINITE piquenique=picnic .
      also: S V O L2 (V2 T2) / (T2 L2) V2 , S V O / S V O T2 L2 V2
      not: chover > choverá / choveria / chovendo @subjunctive-for-future(se)
    real-condition.2:
      say: L2 se=if@condition-with(se) | S2 [ o_senhor=you:o_senhor+POLITE ] | V2 se=REFLEXIVE inscrever=register+FUTURE+SUBJUNCTIVE@subjunctive-for-future(se) | T2 hoje=today , | V vai=go>FUTURE ganhar=get:ganhar | O [ um=INDEFINITE ] desconto=discount .
      also:
        - S2 V O L2 V2 T2 / V O L2 S2 V2 T2 / L2 V2 T2 , S2 V O / L2 T2 S2 V2 , V O
        - S2 , L2 V2 T2 , V O
        - T2 , L2 S2 V2 , V O
    real-condition.3:
      say: V ligue=call+IMPERATIVE | R [ para=to mim=i ] | T imediatamente=immediately | L2 se=if@condition-with(se) | S2 a=DEFINITE dor=pain | V2 piorar=become+bad+COMPARATIVE@subjunctive-for-future(se) .
      also: L2 S2 V2 , V (R T) / V T R L2 S2 V2 / L2 S2 V2 , T V R
      not: piorar > piorará / pioraria @subjunctive-for-future(se) / piorarem @verb-agrees
    real-condition.4:
      say: L2 se=if@condition-with(se) | S2 Leo=leo | V2 conseguir=get+FUTURE+SUBJUNCTIVE@subjunctive-for-future(se) | O2 o=DEFINITE>his visto=visa , | S [ ele=he ] | V vai=go>FUTURE viajar=travel>fly | P para=to a=DEFINITE Índia=india .
      also: S2 V P L2 S V2 O2 / L2 S V2 O2 , S2 V P / S2 , L2 S V2 O2 , V P
    real-condition.5:
      say: S [ eu=i ] | V posso=can pedir=ask-for>get | O [ um=INDEFINITE ] reembolso=refund | L2 se=if@condition-with(se) | S2 as=DEFINITE sandálias=sandal+PLURAL | X2 não=not | V2 servirem=fit+FUTURE+SUBJUNCTIVE@subjunctive-for-future(se) ?
      also: L2 S2 X2 V2 , S V O
      not: servirem > servirão / serviriam @subjunctive-for-future(se) / servir @verb-agrees
    exception-or-requirement.1:
      say: S [ eu=i ] | X não=not | V vou=go>FUTURE ligar=call | R [ para=to você=you ] , | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 seja=be+SUBJUNCTIVE | C2 urgente=urgent .
      also: L2 V2 C2 , S X V R
      not: seja > é / será / ser @verb-form-after(a_menos_que,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: S [ você=you ] | V pode=may-allowed pegar=borrow | O minha=my van=van | C [ emprestada=borrow+PART ] , | L2 desde_que=as-long-as@as-long-as-with(desde_que) | V2 dirija=drive+SUBJUNCTIVE+you | M2 com_cuidado=carefully .
      also: S V C O , L2 V2 M2 / L2 V2 M2 , S V (O C) / V (O C) , L2 S V2 M2 / L2 S V2 M2 , V (O C)
      not: dirija > dirige / dirigir / dirigirá @verb-form-after(desde_que,SUBJUNCTIVE)
    exception-or-requirement.3:
      say: S [ nós=we ] | X não=not | V vamos=go>FUTURE conseguir=get | O [ uma=INDEFINITE ] mesa=table , | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 tenhamos=have+SUBJUNCTIVE+we | O2 reserva=reservation .
      also:
        - L2 V2 O2 , S X V O / L2 S V2 O2 , X V O / X V O , L2 S V2 O2
        - nós não vamos conseguir mesa, a menos que tenhamos uma reserva.
        - a menos que tenhamos uma reserva, nós não vamos conseguir mesa.
    exception-or-requirement.4:
      say: S qualquer=any albergue=hostel | V serve=fit>be+fine-acceptable , | L2 desde_que=as-long-as@as-long-as-with(desde_que) | V2 seja=be+SUBJUNCTIVE | C2 limpo=clean .
      also: L2 V2 C2 , (S V) / V S , L2 V2 C2 / S , L2 V2 C2 , V
    exception-or-requirement.5:
      say: S a=DEFINITE orquestra=orchestra | V vai=go>FUTURE tocar=play-music | P ao_ar_livre=outdoors , | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 haja=exist+SUBJUNCTIVE | O2@existing-thing-after-verb [ uma=INDEFINITE ] tempestade=storm .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P
      not: haja > há / haverá / haver @verb-form-after(a_menos_que,SUBJUNCTIVE)
    story.1:
      say: L2 se=if | S2 você=you | V2 ficar_de_babá=babysit+FUTURE+SUBJUNCTIVE | T2 no=on+DEFINITE sábado=saturday , | S eu=i | V faço=make>cook@present-for-future | O um=INDEFINITE jantar=dinner | R para=for você=you .
    story.2:
      say: S Nina=nina | V hesita=hesitate , | L2 porque=because | T2 ainda=still | V2 se=REFLEXIVE lembra=remember+she | O2 da=of+DEFINITE horrível=horrible sopa=soup de=of repolho=cabbage dele=his .
    story.3:
      say: S Sara=sara e=and eu=i | V vamos=go>FUTURE perder=miss-event | O o=DEFINITE show=concert de=of jazz=jazz , | L2 a_menos_que=unless | S2 você=you | V2 ajude=help+SUBJUNCTIVE .
    story.4:
      say: S eu=i | V vou=go>come , | L2 desde_que=as-long-as | S2 você=you | V2 prometa=promise+SUBJUNCTIVE | X2 não=not | V2b cozinhar=cook !
    story.5:
      say: T no=on+DEFINITE sábado=saturday , | S Omar=omar | V pede=order | O pizza=pizza , | L2 e=and | S2 a=DEFINITE filha=daughter dele=his | V2 agradece=thank | R2 a=to:a Nina=nina | M2 de_coração=warmly:de_coração .
      clauses: 2=main
  questions:
    - Aonde Omar e Sara querem ir? | A um show. | A um casamento. | A um restaurante.
    - O que Omar tem que prometer? | Não cozinhar. | Não se atrasar. | Não cantar.

what-happened:
  title: O que aconteceu
  patterns:
    background-and-event:
      name: Dizer o que se passava quando algo aconteceu
      shape:
        - S estava V+ndo quando S V
        - enquanto S V , S V
      notes: background-and-event(estava_passando,tocou) imperfective-for-ongoing perfective-for-whole
      forms:
        - jogar → jogava, estava jogando
        - dormir → dormia, estava dormindo
    before-after-doing:
      name: Situar uma ação antes ou depois de outra
      shape:
        - S V antes de V
        - depois de V , S V
        - depois que S V , S V
      notes: before-with(antes_de) after-with(depois_de) verb-form-after(de,INFINITIVE)
      forms:
        - você toca → antes de tocar
        - ela sai → depois de sair
  sentences:
    background-and-event.1:
      say: S [ eu=i ] | V estava=be:estar+IMPERFECT>PROGRESSIVE@background-and-event(estava_passando,tocou) passando=iron-verb+GERUND | O uma=INDEFINITE camisa=shirt | L2 quando=when-link | S2 o=DEFINITE telefone=phone | V2 tocou=ring-verb+PAST .
      also:
        - L2 (S2 V2) , S V O / S V O L2 V2 S2 / L2 S V O , S2 V2
        - L2 S V O , V2 S2
      not: estava passando > estou passando @tense-matches-time / era passando @progressive-with(estar) / estava passar @verb-form-after(estava,GERUND)
    background-and-event.2:
      say: S Nina=nina | V machucou=hurt-injure+PAST | O o=DEFINITE>her pulso=wrist | L2 enquanto=while | V2 jogava=play+IMPERFECT+she@background-and-event(jogava,machucou) | O2 tênis=tennis .
      also: L2 V2 O2 , S V O / L2 S V2 O2 , V O / S , L2 V2 O2 , V O
      not: jogava > joga @tense-matches-time / jogar / jogado @form-needed(IMPERFECT)
    background-and-event.3:
      say: S [ nós=we ] | V estávamos=be:estar+IMPERFECT>PROGRESSIVE@background-and-event(estávamos_atravessando,parou) atravessando=cross+GERUND | O a=DEFINITE ponte=bridge | L2 quando=when-link | S2 o=DEFINITE motor=engine | V2 parou=stop+PAST .
      also:
        - L2 S2 V2 , S V O / L2 S V O , S2 V2
        - S V O L2 V2 S2 / L2 V2 S2 , S V O
      not: parou > parará @tense-matches-time / parado @form-needed(PAST) / paramos @verb-agrees
    background-and-event.4:
      say: L2 enquanto=while | S2 todos=everyone | V2 dormiam=sleep+IMPERFECT@background-and-event(dormiam,entrou) , | S um=INDEFINITE ladrão=burglar | V entrou=enter+PAST | P na=in+DEFINITE casa=house .
      also:
        - (S V) P L2 S2 V2 / L2 S2 V2 , V S P / S , L2 S2 V2 , V P
        - L2 S2 V2 , V P S
    background-and-event.5:
      say: O o_que=what | S [ o_senhor=you:o_senhor+POLITE ] | V estava=be:estar+IMPERFECT>PROGRESSIVE@background-and-event(estava_fazendo,ouviu) fazendo=do+GERUND | L2 quando=when-link | V2 ouviu=hear+PAST+you | O2 a=DEFINITE explosão=explosion ?
      also: L2 V2 O2 , (O S V / S V O) / S V O L2 V2 O2 / L2 S V2 O2 , O V / O V L2 S V2 O2
    before-after-doing.1:
      say: V lave=wash+IMPERATIVE | O as=DEFINITE>your mãos=hand+PLURAL | L2 antes=before@before-with(antes_de) de=of | V2 tocar=touch+INFINITIVE | O2 na=in+DEFINITE ferida=wound .
      also: L2 V2 O2 , V O
      not: de tocar > tocar @fixed-pair(antes,de) / de tocando / de toca @verb-form-after(antes_de,INFINITIVE)
    before-after-doing.2:
      say: L2 depois=after@after-with(depois_de) de=of | V2 desfazer=unpack+INFINITIVE | O2 a=DEFINITE>her mala=suitcase , | S Mia=mia | V tirou=take:tirar+PAST | O um=INDEFINITE cochilo=nap rápido=short:rápido .
      also:
        - S V O L2 V2 O2 / S , L2 V2 O2 , V O
        - depois de desfazer a mala, Mia tirou um rápido cochilo.
        - Mia tirou um rápido cochilo depois de desfazer a mala.
      not: de desfazer > desfazer @fixed-pair(depois,de) / de desfazendo / de desfez @verb-form-after(depois_de,INFINITIVE)
    before-after-doing.3:
      say: S [ eu=i ] | T sempre=always | V confiro=check:conferir | O a=DEFINITE previsão=forecast | L2 antes=before@before-with(antes_de) de=of | V2 [ ir=go+INFINITIVE ] pescar=fish-verb .
      also: L2 V2 , S (T V) O / S V T O L2 V2 / S , L2 V2 , T V O
      not: ir > vou / indo / vá @verb-form-after(antes_de,INFINITIVE)
    before-after-doing.4:
      say: L2 depois=after@after-with(depois_que) que=LINKER | S2 a=DEFINITE manteiga=butter | V2 derreter=melt+FUTURE+SUBJUNCTIVE@subjunctive-for-future(depois_que) , | V acrescente=add+IMPERATIVE | O os=DEFINITE outros=other ingredientes=ingredient+PLURAL .
      also: V O L2 (S2 V2) / L2 V2 S2 , V O
    before-after-doing.5:
      say: S [ eles=they ] | V discutiram=discuss+PAST | O o=DEFINITE acordo=agreement | L2 antes=before@before-with(antes_de) de=of | V2 assiná-lo=sign+it@pronoun-in-word .
      also: L2 V2 , S V O / S , L2 V2 , V O
    story.1:
      say: S Leo=leo | V estava=be:estar+IMPERFECT>PROGRESSIVE esperando=wait+GERUND | P no=at+DEFINITE aeroporto=airport | M com=with Mia=mia | L2 quando=when-link | V2 notou=notice+PAST+he | O2 um=INDEFINITE problema=problem .
    story.2:
      say: L2 antes=before de=of | V2 sair=leave | P2 de=from casa=home , | S eu=i | V coloquei=put+PAST | O meu=my passaporte=passport | P em=in um=INDEFINITE lugar=place seguro=safe , | L3 mas=but | P3 onde=where ?
      clauses: 3=main
    story.3:
      say: L2 depois=after de=of | V2 revirar=search-through | O2 toda=all a=DEFINITE bagagem=luggage dele=his , | S Mia=mia | V suspirou=sigh+PAST | L3 e=and | V3 se=REFLEXIVE sentou=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V estava=be:estar+IMPERFECT>PROGRESSIVE chamando=call:chamar+GERUND | O um=INDEFINITE táxi=taxi | L2 quando=when-link , | M2 de_repente=suddenly , | S2 ela=she | V2 deu_uma_risadinha=giggle+PAST .
    story.5:
      say: O o_que=what | S você=you | V está=be:estar>PROGRESSIVE segurando=hold+GERUND | P na=in+DEFINITE outra=other mão=hand ?
  questions:
    - Onde estava o passaporte? | Na mão de Leo. | Na bagagem de Leo. | Na casa de Leo.
    - O que Leo estava fazendo quando Mia riu? | Chamando um táxi. | Comprando uma passagem. | Abrindo uma mala.

goals:
  title: Objetivos
  patterns:
    own-purpose:
      name: Dizer para que você faz algo
      shape:
        - S V para V O
        - para V O , S V
      notes: purpose-with(para) verb-form-after(para,INFINITIVE) shared-subject
      forms: abrir → para abrir
    purpose-for-others:
      name: Fazer algo pensando em outra pessoa
      shape: S V para que S V
      notes: purpose-for-other-with(para_que) verb-form-after(para_que,SUBJUNCTIVE)
      forms:
        - eu posso → para que eu possa
        - ela podia → para que ela pudesse
  sentences:
    own-purpose.1:
      say: S Tom=tom | V está=be:estar>PROGRESSIVE economizando=save-money+GERUND | O [ dinheiro=money ] | L2 para=so-that:para@purpose-with(para) | V2 abrir=open+INFINITIVE | O2 um=INDEFINITE restaurante=restaurant .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: para abrir > para abre / para abrindo @verb-form-after(para,INFINITIVE) / abrir @word-needed(para)
    own-purpose.2:
      say: S [ eu=i ] | V faço=do | O ioga=yoga | L2 para=so-that:para@purpose-with(para) | V2 reduzir=reduce+INFINITIVE | O2 [ o=DEFINITE ] estresse=stress .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: para reduzir > para reduzo @verb-form-after(para,INFINITIVE) / de reduzir @purpose-with(para) / para que reduzir @word-not-needed(que)
    own-purpose.3:
      say: S Nina=nina | V está=be:estar>PROGRESSIVE estudando=study+GERUND | M muito=much>hard-adv | L2 para=so-that:para@purpose-with(para) | V2 conseguir=get+INFINITIVE | O2 [ uma=INDEFINITE ] bolsa_de_estudos=scholarship .
      also: L2 V2 O2 , S V M / S , L2 V2 O2 , V M
    own-purpose.4:
      say: S [ nós=we ] | V subimos=climb+PAST | O o=DEFINITE morro=hill | L2 para=so-that:para@purpose-with(para) | V2 ver=see+INFINITIVE>watch | O2 o=DEFINITE nascer_do_sol=sunrise .
      also: L2 V2 O2 , S V O
      not: ver > vimos / vendo / vemos @verb-form-after(para,INFINITIVE)
    own-purpose.5:
      say: V aperte=press+IMPERATIVE | O o=DEFINITE botão=button verde=green | L2 para=so-that:para@purpose-with(para) | V2 confirmar=confirm+INFINITIVE | O2 o=DEFINITE pagamento=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V fale=speak+IMPERATIVE | M devagar=slowly | L2 para=so-that@purpose-for-other-with(para_que) que=so-that+PART | S2 eu=i | V2 possa=can+SUBJUNCTIVE traduzir=translate | O2 tudo=everything .
      also:
        - L2 S2 V2 O2 , V M
        - fale devagar para eu traduzir tudo.
        - V M L2 V2 O2 / L2 V2 O2 , V M ~S2
        - para eu traduzir tudo, fale devagar.
      not: possa > posso / poderei / podendo @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S Omar=omar | V fechou=close+PAST | O as=DEFINITE cortinas=curtain+PLURAL | L2 para=so-that@purpose-for-other-with(para_que) que=so-that+PART | S2 Sara=sara | V2 pudesse=can+PAST+SUBJUNCTIVE dormir=sleep .
      also:
        - L2 S2 V2 , S V O / S , L2 S2 V2 , V O
        - Omar fechou as cortinas para Sara dormir.
        - para Sara dormir, Omar fechou as cortinas.
      not: pudesse > podia / pôde / poderia @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.3:
      say: S [ eu=i ] | V vou=go>FUTURE segurar=hold | O a=DEFINITE escada=ladder | L2 para=so-that@purpose-for-other-with(para_que) que=so-that+PART | S2 [ o_senhor=you:o_senhor+POLITE ] | X2 não=not | V2 caia=fall+SUBJUNCTIVE .
      also: L2 S2 X2 V2 , S V O
      not: caia > cai / cairá / caindo @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.4:
      say: S [ nós=we ] | V estamos=be:estar>PROGRESSIVE sussurrando=whisper+GERUND | L2 para=so-that@purpose-for-other-with(para_que) que=so-that+PART | S2 as=DEFINITE crianças=child+PLURAL | X2 não=not | O2 [ nos=we+OBJECT ] | V2 ouçam=hear+SUBJUNCTIVE .
      also: L2 S2 X2 O2 V2 , S V
    purpose-for-others.5:
      say: S [ ela=she ] | V desenhou=draw+PAST | O um=INDEFINITE diagrama=diagram | L2 para=so-that@purpose-for-other-with(para_que) que=so-that+PART | S2 todos=everyone | V2 pudessem=can+PAST+SUBJUNCTIVE entender=understand .
      also: L2 S2 V2 , S V O
    story.1:
      say: S Tom=tom | V vende=sell | O sua=his:seu van=van | L2 para=so-that:para | V2 comprar=buy | O2 equipamentos=equipment+PLURAL | R2 para=for o=DEFINITE novo=new restaurante=restaurant .
    story.2:
      say: T na=on+DEFINITE primeira=first noite=evening , | V@verb-before-new-subject falta=lack>not+exist | S luz=light-lamp>electricity | P no=in+DEFINITE bairro=neighborhood .
    story.3:
      say: S o=DEFINITE Sr._Silva=mr-silva | V traz=bring | O velas=candle+PLURAL | L2 para=so-that que=so-that+PART | S2 Tom=tom | V2 possa=can+SUBJUNCTIVE cozinhar=cook .
    story.4:
      say: S a=DEFINITE única=only-adj janela=window iluminada=bright da=of+DEFINITE rua=street | T logo=soon | V atrai=attract | O uma=INDEFINITE multidão=crowd de=of curiosos=curious .
    story.5:
      say: T na=in+DEFINITE noite=evening seguinte=next:seguinte , | S o=DEFINITE próprio=self:próprio Tom=tom | V apaga=turn-off:apagar | O as=DEFINITE luzes=light-lamp+PLURAL .
  questions:
    - O que Tom vende? | A van. | O fogão. | O apartamento.
    - O que atrai as pessoas para o restaurante? | A luz na janela. | O cheiro da comida. | Os preços baixos.

passing-it-on:
  title: Dando o recado
  patterns:
    reporting-statements:
      name: Contar o que alguém disse
      shape:
        - S disse que S V
        - S me disse que S V
      notes: that-clause-with(que) reported-tense-shifts
      forms:
        - estou → disse que estava
        - é → disse que era
        - vai atrasar → disse que ia atrasar
    question-inside:
      name: Colocar uma pergunta dentro de uma frase
      shape:
        - S V onde V S
        - S V se S V
      notes: indirect-question-with(se) content-after-verb
      forms:
        - onde fica? → sabe onde fica?
        - é grátis? → perguntou se era grátis
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V disse=say+PAST | L2 que=that-clause | V2 estava=be:estar+IMPERFECT+she@reported-tense-shifts | C2 exausta=exhausted .
      clauses: 2=O
      not: que estava > estava @word-needed(que) / de que estava @word-not-needed(de) / que estavam @verb-agrees
    reporting-statements.2:
      say: S o=DEFINITE proprietário=landlord | R [ me=i+OBJECT ] | V disse=tell+PAST | L2 que=that-clause | S2 o=DEFINITE aluguel=rent-noun | V2 incluía=include+IMPERFECT@reported-tense-shifts | O2 [ a=DEFINITE ] eletricidade=electricity .
      clauses: 2=O
      also: o proprietário disse-me que o aluguel incluía a eletricidade.
      not: me disse que > me disse @word-needed(que) / mim disse que @form-of-word(eu,me) / me disse de que @word-not-needed(de)
    reporting-statements.3:
      say: S Nina=nina | V diz=say | L2 que=that-clause@that-clause-with(que) | V2 é=be+she | C2 alérgica=allergic | M2 a=to:a amendoim=peanut .
      clauses: 2=O
    reporting-statements.4:
      say: S você=you | R [ me=i+OBJECT ] | V disse=tell+PAST | L2 que=that-clause | S2 o=DEFINITE molho=sauce | X2 não=not | V2 era=be+IMPERFECT@reported-tense-shifts | C2 picante=spicy !
      clauses: 2=O
      also: você disse-me que o molho não era picante!
      not: era > seja / ser / sido @reported-tense-shifts
    reporting-statements.5:
      say: S a=DEFINITE companhia_aérea=airline | V anunciou=announce+PAST | L2 que=that-clause | S2 o=DEFINITE voo=flight | V2 sairia=leave+CONDITIONAL>be@reported-tense-shifts | C2 atrasado=late .
      clauses: 2=O
    question-inside.1:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V sabe=know | P2 onde=where@indirect-question-with(onde) | V2 fica=stay>be | S2 a=DEFINITE farmácia=pharmacy mais=more>most próxima=near-adj ?
      clauses: 2=O
      also:
        - S V P2 S2 V2 / P2 V2 S2 , S V / S2 , S V P2 V2
        - a senhora sabe onde fica a mais próxima farmácia?
      not: sabe onde > conhece onde @word-for-this-sense(saber,conhecer) / sabe que onde @word-not-needed(que) / sabe se onde @word-not-needed(se)
    question-inside.2:
      say: S Mia=mia | V perguntou=ask+PAST | L2 se=whether@indirect-question-with(se) | S2 a=DEFINITE entrega=delivery | V2 era=be+IMPERFECT | C2 grátis=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 C2 S2
      not: perguntou se > perguntou que @indirect-question-with(se) / perguntou @word-needed(se) / perguntou que se @word-not-needed(que)
    question-inside.3:
      say: S [ eu=i ] | X não=not | V lembro=remember | M2 quanto=how-much@indirect-question-with(quanto) | V2 custa=cost | S2 o=DEFINITE seguro=insurance .
      clauses: 2=O
      also:
        - S X V M2 S2 V2 / M2 V2 S2 , S X V
        - M2 S2 V2 , S X V / S2 , S X V M2 V2
    question-inside.4:
      say: S a=DEFINITE professora=professor+FEMININE | V explicou=explain+PAST | M2 por_que=why@indirect-question-with(por_que) | S2 o=DEFINITE experimento=experiment | V2 falhou=fail+PAST .
      clauses: 2=O
      also: S V M2 V2 S2
    question-inside.5:
      say: S [ o_senhor=you:o_senhor+POLITE ] | V poderia=can+CONDITIONAL | Vb verificar=check | L2 se=whether@indirect-question-with(se) | S2 minha=my encomenda=package | T2 [ já=already ] | V2 chegou=arrive+PAST ?
      clauses: 2=O
      also: S V Vb L2 T2 V2 S2
      not: verificar se > verificar @word-needed(se) / verificar que se @word-not-needed(que) / verificar si @word-for-this-sense(se,si)
    story.1:
      say: S Leo=leo | V diz=tell | R a=to:a Tom=tom | L2 que=that-clause | S2 um=INDEFINITE famoso=famous crítico=critic de=of gastronomia=food:a_gastronomia | V2 vem=come | T2 hoje_à_noite=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | X não=not | V sabe=know | C2 quem=who | V2 é=be | S2 o=DEFINITE crítico=critic , | L3 por_isso=so | S3 cada=every cliente=guest:o_cliente | V3 ganha=get:ganhar | O3 uma=INDEFINITE sobremesa=dessert grátis=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T à=at:a+DEFINITE meia-noite=midnight , | S Leo=leo | V liga=call | L2 e=and | V2 pergunta=ask | L3 se=whether | S3 a=DEFINITE noite=evening | V3 correu=run+PAST>go | M3 bem=well .
      clauses: 2=main 3=O2
    story.4:
      say: S todos=everyone | V ficaram=become:ficar+PAST>be | C encantados=delighted , | L2 mas=but | S2 qual=which dos=of+DEFINITE clientes=guest:o_cliente+PLURAL | V2 era=be+IMPERFECT | C2 o=DEFINITE crítico=critic ?
      clauses: 2=main
    story.5:
      say: X desculpe=sorry , | S eu=i | V confundi=confuse-mix-up+PAST | O as=DEFINITE datas=date+PLURAL , | L2 e=and | S2 a=DEFINITE crítica=critic+FEMININE | X2 só=only | V2 vem=come | T2 amanhã=tomorrow .
      clauses: 2=main
  questions:
    - O que Tom dá a cada cliente? | Uma sobremesa. | Um café. | Um desconto.
    - Por que Leo pede desculpas? | Ele errou o dia. | Ele se esqueceu de pagar. | Ele acordou Tom.

at-work:
  title: No trabalho
  patterns:
    asking-someone-to:
      name: Pedir ou mandar que alguém faça algo
      shape:
        - S pede para R V O
        - S manda O V
        - S quer que S V
      notes: ask-someone-with(para) verb-form-after(querer_que,SUBJUNCTIVE)
      forms:
        - prepare! → pediu para Mia preparar
        - eu participo → quer que eu participe
    how-long-since:
      name: Dizer há quanto tempo e desde quando
      shape:
        - S V há …
        - S V desde …
      notes: present-for-continuing duration-with(há) since-with(desde)
      forms:
        - seis anos → há seis anos
        - terça-feira → desde terça-feira
  sentences:
    asking-someone-to.1:
      say: S a=DEFINITE Sra._Novak=ms-novak | V pediu=ask-request+PAST | R para=to@ask-someone-with(para) Mia=mia | Vb preparar=prepare+INFINITIVE | O uma=INDEFINITE apresentação=presentation .
      not: pediu para Mia preparar > perguntou para Mia preparar @word-for-this-sense(pedir,perguntar) / pediu para Mia prepara / pediu para Mia preparando @verb-form-after(pedir_para,INFINITIVE)
    asking-someone-to.2:
      say: S minha=my chefe=boss | O me=i+OBJECT | V mandou=tell-instruct+PAST@ask-someone-with(mandar) | Vb atualizar=update+INFINITIVE | Ob o=DEFINITE site=website .
      also: minha chefe mandou-me atualizar o site.
      not: atualizar > de atualizar @word-not-needed(de) / atualizo / atualize @verb-form-after(mandou,INFINITIVE)
    asking-someone-to.3:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V quer=want | L2 que=that-clause@ask-someone-with(que) | S2 [ eu=i ] | V2 participe=attend:participar+SUBJUNCTIVE | O2 da=of+DEFINITE reunião=meeting ?
      clauses: 2=O
      not: que eu participe > que eu participo / que eu participar @verb-form-after(querer_que,SUBJUNCTIVE) / eu participe @word-needed(que)
    asking-someone-to.4:
      say: S Omar=omar | V disse=tell+PAST>tell-instruct | R aos=to:a+DEFINITE [ seus=his:seu ] alunos=student:o_aluno+PLURAL | L2 que=that-clause@ask-someone-with(que) | X2 não=not | O2 [ o=he+OBJECT ] | V2 interrompessem=interrupt+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
    asking-someone-to.5:
      say: X [ por_favor=please ] , | V peça=ask-request+IMPERATIVE | R para=to@ask-someone-with(para) [ eles=they ] | Vb entregarem=deliver+INFINITIVE+PLURAL@person-ending-on(entregar) | O a=DEFINITE mercadoria=goods | T [ na=on+DEFINITE ] segunda-feira=monday .
      also:
        - V R Vb (O T) , X / X , V R Vb T O / V , X , R Vb (O T)
    how-long-since.1:
      say: S Sara=sara | V trabalha=work@present-for-continuing | P nesta=at+this clínica=clinic | T há=for-duration:há@duration-with(há) seis=six anos=year+PLURAL .
      also:
        - (T S) V P / S V T P
        - a Sara trabalha nesta clínica há seis anos.
        - há seis anos a Sara trabalha nesta clínica.
        - a Sara trabalha há seis anos nesta clínica.
      not: há > desde @word-for-this-sense(há,desde) / para / a @duration-with(há)
    how-long-since.2:
      say: T há=for-duration:há quanto_tempo=how-long | S [ o_senhor=you:o_senhor+POLITE ] | V é=be@present-for-continuing | C jornalista=journalist ?
      also:
        - S V C T
        - S T V C
    how-long-since.3:
      say: S [ nós=we ] | V estamos=be:estar>PROGRESSIVE@present-for-continuing esperando=wait+GERUND | O [ a=DEFINITE ] sua=your decisão=decision | T desde=since@since-with(desde) terça-feira=tuesday .
      also:
        - T S V O / S V T O
        - nós estamos esperando sua decisão desde a terça-feira.
        - S , T , V O
        - nós estamos desde terça-feira esperando a sua decisão.
        - desde a terça-feira nós estamos esperando sua decisão.
      not: desde > há @word-for-this-sense(desde,há) / faz @since-with(desde) / desde que @word-not-needed(que)
    how-long-since.4:
      say: S [ ele=he ] | V está=be:estar@present-for-continuing | C desempregado=unemployed | L2 desde=since@since-with(desde_que) que=LINKER | S2 a=DEFINITE fábrica=factory | V2 fechou=close+PAST .
      also:
        - L2 (S2 V2) , S V C / S V C L2 V2 S2
        - S , L2 S2 V2 , V C
      not: desde que > desde @word-needed(que) / há que @word-for-this-sense(desde,há) / de que @since-with(desde_que)
    how-long-since.5:
      say: S [ eu=i ] | V estou=be:estar>PROGRESSIVE@present-for-continuing analisando=analyze+GERUND | O estes=this resultados=result+PLURAL | T há=for-duration:há@duration-with(há) três=three horas=hour+PLURAL .
      also:
        - T S V O / S V T O
        - eu estou há três horas analisando estes resultados.
        - S T V O
    story.1:
      say: S a=DEFINITE Sra._Novak=ms-novak | V pede=ask-request | R para=to Mia=mia | Vb criar=create>design-verb | O o=DEFINITE logotipo=logo de=of>for uma=INDEFINITE padaria=bakery .
    story.2:
      say: V estou=be:estar+i>PROGRESSIVE+i desenhando=draw+GERUND | T desde=since segunda-feira=monday , | L2 e=and | S2 nenhuma=none ideia=idea | V2 presta=fit:prestar>be+useful !
      clauses: 2=main
    story.3:
      say: S a=DEFINITE Sra._Novak=ms-novak | V rejeita=reject | O dez=ten desenhos=drawing+PLURAL , | L2 mas=but | V2 olha_fixamente=stare | O2 para=to>at um=INDEFINITE simples=plain círculo=circle marrom=brown .
      clauses: 2=main
    story.4:
      say: V quero=want+i | L2 que=that-clause | S2 a_senhora=you:a_senhora+POLITE | V2 envie=send+SUBJUNCTIVE | O2 este=this biscoito=cookie magnífico=magnificent | R2 ao=to:a+DEFINITE padeiro=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V faz_que_sim=nod | L2 e=and | V2 agradece=thank | M2 em_segredo=secretly | R2 à=to:a+DEFINITE xícara=cup de=of café=coffee | S3 que=RELATIVE | V3 deixou=leave-behind+PAST | O3 a=DEFINITE marca=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Quem precisa de um logotipo? | Um padeiro. | Um médico. | Um cabeleireiro.
    - De onde veio o círculo marrom? | De uma xícara de café. | De uma caneta quebrada. | De um biscoito de chocolate.

then-and-now:
  title: Antes e agora
  patterns:
    past-habits:
      name: Falar de hábitos do passado
      shape:
        - S V+ava O
        - S costumava V
      notes: imperfective-for-ongoing past-habit-with(costumava)
      forms:
        - tocar → tocava, tocávamos, tocavam
        - comer → comia, comíamos, comiam
    start-stop-become:
      name: Começar, parar e tornar-se
      shape:
        - S começa a V
        - S para de V
        - S fica C
      notes: start-stop-with(começar_a) start-stop-with(parar_de) become-with(ficar) become-with(tornar-se)
      forms:
        - ela vai → ela começou a ir
        - ela tosse → ela parou de tossir
  sentences:
    past-habits.1:
      say: S [ eu=i ] | V tocava=play-music+IMPERFECT@past-habit-with(tocava) | O flauta=flute | T todos=all>every os=DEFINITE dias=day+PLURAL .
      also: (T S) V O / S V T O
      not: tocava > tocavam @verb-agrees / tocando @form-needed(IMPERFECT) / usava tocava @word-not-needed(usava)
    past-habits.2:
      say: S o=DEFINITE Sr._Silva=mr-silva | V projetava=design-verb+IMPERFECT@past-habit-with(projetava) | O motores=engine+PLURAL para=for navios=ship+PLURAL .
    past-habits.3:
      say: S [ nós=we ] | V costumávamos=tend:costumar+IMPERFECT>HABITUAL+PAST@past-habit-with(costumávamos) nadar=swim | P perto=near da=of+DEFINITE cachoeira=waterfall .
      also: P , S V
      not: nadar > nadando / nadado @verb-form-after(costumávamos,INFINITIVE) / de nadar @word-not-needed(de)
    past-habits.4:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V colecionava=collect+IMPERFECT@past-habit-with(colecionava) | O cartões-postais=postcard+PLURAL ?
      not: colecionava > colecionavam @verb-agrees / colecionado / colecionar @form-needed(IMPERFECT)
    past-habits.5:
      say: S meus=my pais=parent+PLURAL | X não=not | V costumavam=tend:costumar+IMPERFECT>HABITUAL+PAST@past-habit-with(costumavam) trancar=lock | O a=DEFINITE>their porta=door .
    start-stop-become.1:
      say: S Mia=mia | V começou=start+PAST@start-stop-with(começar_a) | Vb a=to:a@verb-linker(a) ir=go | P à=to:a+DEFINITE academia=gym .
      not: a ir > ir / de ir @verb-takes-preposition(começar,a) / a vai @verb-form-after(começar_a,INFINITIVE)
    start-stop-become.2:
      say: S a=DEFINITE filha=daughter de=of vocês=you-plural>your | V parou=stop-doing+PAST@start-stop-with(parar_de) | Vb de=of@verb-linker(de) tossir=cough | T à=at:a+DEFINITE noite=night ?
      also: T , S V Vb
      not: de tossir > tossir / a tossir @verb-takes-preposition(parar,de) / de tossindo @verb-form-after(parar_de,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V quer=want | Vb se=REFLEXIVE@reflexive-verb(se) tornar=become@become-with(tornar-se) | C pesquisadora=researcher+FEMININE | T depois=after da=of+DEFINITE formatura=graduation .
      also:
        - T , S V Vb C / S , T , V Vb C / S V , T , Vb C
        - Nina quer tornar-se pesquisadora depois da formatura.
        - depois da formatura, Nina quer tornar-se pesquisadora.
      not: se tornar > tornar / me tornar @reflexive-verb(se) / se torna @one-verb-changes
    start-stop-become.4:
      say: S [ eu=i ] | V parei=stop-doing+PAST@start-stop-with(parar_de) | Vb de=of me=REFLEXIVE barbear=shave | L2 porque=because | V2 queria=want+IMPERFECT+i [ ter=have ] | O2 barba=beard .
      also:
        - L2 V2 O2 , S V Vb / V Vb L2 S V2 O2 / L2 S V2 O2 , V Vb
        - eu parei de barbear-me porque queria ter barba.
    start-stop-become.5:
      say: S o=DEFINITE clima=climate | P@place-after-subject nesta=in+this região=region | V está=be:estar>PROGRESSIVE ficando=become:ficar+GERUND@become-with(ficar) | C mais=more seco=dry .
      also: P , S V C / S V C P
    story.1:
      say: S o=DEFINITE Sr._Silva=mr-silva | V costumava=tend:costumar+IMPERFECT>HABITUAL+PAST dançar=dance | M com=with a=DEFINITE>his esposa=wife | P ao_lado=next-to do=of+DEFINITE chafariz=fountain .
    story.2:
      say: L2 depois=after que=LINKER | S2 ela=she | V2 morreu=die+PAST , | S ele=he | V parou=stop-doing+PAST | Vb de=of ir=go | P lá=there | L3 e=and | V3 ficou=become:ficar+PAST | C3 solitário=lonely .
      clauses: 3=main
    story.3:
      say: T num=on+one domingo=sunday , | S Omar=omar | O o=he+OBJECT | V leva=take-somewhere | P até=until>to lá=there | L2 e=and | V2 começa=start | V2b a=to:a tocar=play-music | O2 a=DEFINITE canção=song favorita=favorite dela=her .
      clauses: 2=main
    story.4:
      say: S a=DEFINITE filhinha=daughter+small de=of Omar=omar | V agarra=grab | O as=DEFINITE mãos=hand+PLURAL do=of+DEFINITE Sr._Silva=mr-silva , | L2 e=and | S2 os=DEFINITE dois=two>they | V2 dançam=dance .
      clauses: 2=main
    story.5:
      say: S minha=my esposa=wife | X também=also | V pisava=step-verb+IMPERFECT | P nos=on+DEFINITE meus=my pés=foot+PLURAL !
  questions:
    - Onde o Sr. Silva e a esposa costumavam dançar? | Ao lado do chafariz. | Na ponte. | No jardim deles.
    - Quem dança com o Sr. Silva agora? | A filha de Omar. | A esposa de Omar. | A mãe de Omar.

the-news:
  title: Notícias
  patterns:
    what-was-done:
      name: Dizer o que foi feito com algo
      shape:
        - S foi V+do por …
        - S será V+do
      notes: passive-with(ser) agent-with(por) verb-agrees-gender
      forms:
        - danificar → foi danificado, foi danificada
        - descobrir → foi descoberto
        - por + a → pela
    people-in-general:
      name: Dizer o que as pessoas em geral fazem
      shape:
        - as pessoas V O
        - V+-se O
        - não se V
      notes: people-in-general-with(se) people-in-general-with(as_pessoas)
      forms:
        - as pessoas comem → come-se
        - deve-se → não se deve
  sentences:
    what-was-done.1:
      say: S a=DEFINITE ponte=bridge velha=old | V foi=be+PAST>PASSIVE@passive-with(ser) danificada=damage-verb+PARTICIPLE | E pela=by+DEFINITE@agent-with(por) tempestade=storm .
      also: a velha ponte foi danificada pela tempestade.
      not: danificada pela > danificado pela @word-agrees-with(danificada,ponte) / danificada por a @contraction(por,a) / danificada para a @word-for-this-sense(por,para)
    what-was-done.2:
      say: S dois=two homens=man+PLURAL | V foram=be+PAST>PASSIVE@passive-with(ser) presos=arrest+PARTICIPLE | P na=at+DEFINITE fronteira=border | T ontem=yesterday .
      also: (T S) V P / S V T P / (T P) , (S V) / T V S P / V S (T P) / P , S V T
      not: foram presos > foram preso @word-agrees-with(presos,homens) / foi presos @verb-agrees / foram prendeu @verb-form-after(foram,PARTICIPLE)
    what-was-done.3:
      say: S a=DEFINITE biblioteca=library | V será=be+FUTURE>PASSIVE+FUTURE@passive-with(ser) reconstruída=rebuild+PARTICIPLE | T no=in+DEFINITE próximo=next ano=year .
      also:
        - T , S V / S , T , V / T V S
      not: reconstruída > reconstruído @word-agrees-with(reconstruída,biblioteca) / reconstruir / reconstruindo @verb-form-after(será,PARTICIPLE)
    what-was-done.4:
      say: S uma=INDEFINITE aranha=spider rara=rare | V foi=be+PAST>PASSIVE@passive-with(ser) descoberta=discover+PARTICIPLE | P em=in uma=INDEFINITE caverna=cave .
      also:
        - V (S P) / P , (S V)
        - uma rara aranha foi descoberta em uma caverna.
        - foi descoberta uma rara aranha em uma caverna.
    what-was-done.5:
      say: S [ nós=we ] | X não=not | V fomos=be+PAST>PASSIVE@passive-with(ser) avisados=warn+PARTICIPLE | M sobre=about os=DEFINITE riscos=risk+PLURAL .
      also: M , S X V
    people-in-general.1:
      say: P na=in+DEFINITE Índia=india , | S as=DEFINITE@definite-for-general pessoas=people@people-in-general-with(as_pessoas) | V cozinham=cook | M com=with muitos=many temperos=spice+PLURAL diferentes=different .
      also: S P V M / S V (M P)
      not: cozinham > cozinha / cozinhamos / cozinhar @verb-agrees
    people-in-general.2:
      say: S as=DEFINITE@definite-for-general pessoas=people@people-in-general-with(as_pessoas) | V desperdiçam=waste | O uma=INDEFINITE quantidade=amount enorme=huge de=of comida=food .
      also: as pessoas desperdiçam uma enorme quantidade de comida.
    people-in-general.3:
      say: X não=not | V se=one-general:se@people-in-general-with(se) deve=should acreditar=believe | O em=in todas=all>every as=DEFINITE manchetes=headline+PLURAL .
      also: não deve se acreditar em todas as manchetes.
      not: não se deve > se não deve @word-before-word(não,se) / não um deve @people-in-general-with(se) / não se devem @word-never-changes(deve)
    people-in-general.4:
      say: M como=how | V se=one-general:se>people@people-in-general-with(se) comemora=celebrate | O um=INDEFINITE casamento=wedding | P aqui=here , | T normalmente=normally ?
      also:
        - M V (O P T) / M T V (O P) / T , M V (O P) / P , M (V T) O / (P T) , M V O / P , M V O T
        - M P (V T) O
        - como se comemora casamento aqui, normalmente?
        - como normalmente se comemora casamento aqui?
      not: se comemora > se comemorar @verb-agrees / si comemora / um comemora @people-in-general-with(se)
    people-in-general.5:
      say: P nos=in+DEFINITE vilarejos=village+PLURAL litorâneos=coastal , | T geralmente=generally | V se=one-general:se>people@people-in-general-with(se) come=eat | O mais=more peixe=fish .
      also:
        - T V O P / T , P V O / P V (T O)
        - P V O , T
        - nos vilarejos litorâneos, come-se geralmente mais peixe.
        - nos vilarejos litorâneos, geralmente, come-se mais peixe.
      not: se come > se comendo / se comer @verb-agrees / um come @people-in-general-with(se)
    story.1:
      say: S as=DEFINITE pessoas=people | T raramente=rarely | V leem=read | O os=DEFINITE artigos=article+PLURAL sérios=serious de=of Leo=leo sobre=about economia=economy .
    story.2:
      say: T um_dia=one-day , | S ele=he | V sobe=climb | P em=on uma=INDEFINITE árvore=tree | L2 para=so-that:para | V2 resgatar=rescue | O2 um=INDEFINITE papagaio=parrot | L3 e=and | X3 não=not | V3 consegue=can:conseguir descer=descend .
      clauses: 3=main
    story.3:
      say: S o=DEFINITE papagaio=parrot | V voa=fly | P para=to casa=home , | L2 mas=but | S2 Leo=leo | V2 é=be>PASSIVE resgatado=rescue+PARTICIPLE | E2 pelos=by+DEFINITE bombeiros=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T na=in+DEFINITE manhã=morning seguinte=next:seguinte , | S a=DEFINITE foto=photo dele=his | V é=be>PASSIVE publicada=publish+PARTICIPLE>print | P em=in todos=all>every os=DEFINITE jornais=newspaper+PLURAL .
    story.5:
      say: T depois=after de=of dez=ten anos=year+PLURAL , | Tb finalmente=finally | V sou=be+i | C uma=INDEFINITE celebridade=celebrity !
  questions:
    - Qual é o assunto dos artigos de Leo? | Economia. | Animais selvagens. | Pessoas famosas.
    - O que acontece com o papagaio? | Ele voa para casa. | Os bombeiros o pegam. | Ele fica na árvore.

guessing:
  title: Suposições
  patterns:
    what-may-be:
      name: Dizer o que pode ser verdade
      shape:
        - S pode V
        - talvez S V
      notes: possibility-with(poder) possibility-with(talvez) verb-form-after(talvez,SUBJUNCTIVE)
      forms:
        - estão → podem estar
        - chegamos → talvez cheguemos
    must-or-seems:
      name: Dizer o que deve ou parece ser verdade
      shape:
        - S deve V C
        - S parece C
      notes: deduction-with(dever) seeming-with(parecer)
      forms:
        - está → deve estar
        - há → deve haver
  sentences:
    what-may-be.1:
      say: S as=DEFINITE chaves=key+PLURAL | V podem=may@possibility-with(poder) estar=be:estar | P na=in+DEFINITE sua=your mochila=backpack .
      not: podem estar > podem estão @one-verb-changes / pode estar @verb-agrees / podem ser @word-for-this-sense(estar,ser)
    what-may-be.2:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V pode=may@possibility-with(poder) estar=be:estar>have | C com=with [ uma=INDEFINITE ] infecção=infection leve=mild .
      also: a senhora pode estar com uma leve infecção.
    what-may-be.3:
      say: V pode=may@possibility-with(poder) haver=exist | O@existing-thing-after-verb [ uma=INDEFINITE ] nevasca=snowstorm | T hoje_à_noite=tonight .
      also: T V O / V T O
      not: haver > há / haja / havendo @verb-form-after(pode,INFINITIVE)
    what-may-be.4:
      say: X não=not | V comam=eat+IMPERATIVE+PLURAL | O esses=that:esse cogumelos=mushroom+PLURAL , | L2 [ porque=because ] | S2 [ eles=they ] | V2 podem=may@possibility-with(poder) ser=be | C2 venenosos=poisonous .
    what-may-be.5:
      say: X talvez=perhaps>may@possibility-with(talvez) | S [ nós=we ] | Xb não=not | V cheguemos=reach+SUBJUNCTIVE@verb-form-after(talvez,SUBJUNCTIVE) | P ao=to:a+DEFINITE porto=harbor | T antes=before do=of+DEFINITE pôr_do_sol=sunset .
      also: (X S) Xb V (P T) / T , (X S) Xb V P
      not: cheguemos > chegar / chegando @verb-form-after(talvez,SUBJUNCTIVE) / cheguem @verb-agrees
    must-or-seems.1:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V deve=must-deduction@deduction-with(dever) estar=be:estar | C muito=very orgulhosa=proud | M da=of+DEFINITE [ sua=your ] filha=daughter .
      not: deve estar > deve está @one-verb-changes / deve que estar @word-not-needed(que) / devo estar @verb-agrees
    must-or-seems.2:
      say: S a=DEFINITE Sra._Novak=ms-novak | V parece=seem@seeming-with(parecer) | C satisfeita=satisfied | M com=with [ o=DEFINITE ] meu=my progresso=progress .
      not: parece satisfeita > parece satisfeito @adjective-agrees / se parece satisfeita @word-not-needed(se) / parecem satisfeita @verb-agrees
    must-or-seems.3:
      say: V deve=must-deduction@deduction-with(dever) haver=exist | O@existing-thing-after-verb [ algum=some ] erro=mistake | P nestes=in+this cálculos=calculation+PLURAL .
      also: P V O / V P O
      not: deve haver > deve há @one-verb-changes / devem haver @word-never-changes(deve_haver) / deve que haver @word-not-needed(que)
    must-or-seems.4:
      say: S os=DEFINITE preços=price+PLURAL deste=of+this hotel=hotel | V parecem=seem@seeming-with(parecer) | C razoáveis=reasonable .
      also: V C S
    must-or-seems.5:
      say: S esta=this pulseira=bracelet | V é=be | C muito=very barata=cheap , | L2 [ então=so:então ] | V2 deve=must-deduction@deduction-with(dever) ser=be | C2 falsa=fake .
      clauses: 2=main
      also: S V C , V2 C2 , L2
    story.1:
      say: S Sara=sara | V chega=arrive>come | P em=at casa=home | L2 e=and | V2 encontra=find | O2 um=INDEFINITE estranho=strange objeto=object preto=black | P2 sobre=on:sobre a=DEFINITE mesa=table .
      clauses: 2=main
    story.2:
      say: S ela=she | V acha=think:achar | L2 que=that-clause | V2 pode=may ser=be | C2 uma=INDEFINITE pedra=rock | M2 para=for a=DEFINITE aula=lesson de=of Omar=omar sobre=about vulcões=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S isto=this:isto | V deve=must-deduction ter=have>be | O um=one milhão=million de=of anos=year+PLURAL !
    story.4:
      say: S Omar=omar | V parece=seem | C envergonhado=embarrassed | L2 e=and , | M2 em_silêncio=quietly:em_silêncio , | V2 coloca=put | O2 uma=INDEFINITE vela=candle | P2 em_cima=on:em_cima_de .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O o=he+OBJECT | V beija=kiss | L2 e=and | V2 come=eat | M2 corajosamente=bravely | O2 um=INDEFINITE pedaço=piece do=of+DEFINITE seu=her:seu bolo=cake de=of aniversário=birthday .
      clauses: 2=main
  questions:
    - O que Sara acha que é o objeto? | Uma pedra. | Um chapéu. | Um brinquedo.
    - O que é o objeto, na verdade? | Um bolo. | Uma luminária. | Um pão.

obstacles:
  title: Obstáculos
  patterns:
    too-or-enough:
      name: Dizer que algo é demais ou é suficiente
      shape:
        - S V C demais para …
        - S V C o_suficiente para V
      notes: too-much-with(demais) enough-with(o_suficiente)
      forms:
        - estreita → estreita demais
        - afiada → afiada o suficiente
        - paciência → paciência suficiente
    against-expectation:
      name: Dizer que algo é verdade mesmo assim
      shape:
        - embora S V , S V
        - S V , embora S V
      notes: although-with(embora) verb-form-after(embora,SUBJUNCTIVE)
      forms:
        - é → embora seja
        - era → embora fosse
        - estava → embora estivesse
  sentences:
    too-or-enough.1:
      say: S esta=this rua=street | V é=be | C estreita=narrow demais=too@too-much-with(demais) | M para=for [ um=INDEFINITE ] ônibus=bus .
      also:
        - M , S V C
        - S , M , V C
      not: estreita demais > demais estreita @word-before-word(estreita,demais) / estreito demais @adjective-agrees / estreita mais @too-much-with(demais)
    too-or-enough.2:
      say: S a=DEFINITE faca=knife | X não=not | V está=be:estar | C afiada=sharp o_suficiente=enough@enough-with(o_suficiente) | L2 para=so-that:para | V2 cortar=cut | O2 [ o=DEFINITE ] abacaxi=pineapple .
      also: L2 V2 O2 , S X V C
      not: para cortar > cortar / de cortar @fixed-pair(o_suficiente,para) / para corta @verb-form-after(para,INFINITIVE)
    too-or-enough.3:
      say: S [ eu=i ] | X não=not | V tenho=have | O paciência=patience [ suficiente=enough@enough-with(suficiente) ] | L2 para=so-that:para | V2 jogar=play | O2 xadrez=chess .
      also:
        - L2 V2 O2 , S X V O
        - eu não tenho suficiente paciência para jogar xadrez.
    too-or-enough.4:
      say: V há=exist | O@existing-thing-after-verb plástico=plastic demais=too@too-much-with(demais) | P no=in+DEFINITE oceano=ocean .
      also:
        - P V O
        - V P O
      not: plástico demais > demais plástico @word-after-noun(demais) / plástico mais @too-much-with(demais) / de plástico demais @word-not-needed(de)
    too-or-enough.5:
      say: S [ o=DEFINITE ] seu=your filho=son | T [ já=already ] | V é=be | C grande=big>old o_suficiente=enough@enough-with(o_suficiente) | L2 para=so-that:para | V2 viajar=travel | M2 sozinho=alone ?
    against-expectation.1:
      say: L2 embora=although@although-with(embora) | S2 a=DEFINITE trilha=path | V2 fosse=be+PAST+SUBJUNCTIVE | C2 íngreme=steep , | S [ nós=we ] | V chegamos=reach+PAST | P ao=to:a+DEFINITE topo=top .
      also:
        - S V P , L2 S2 V2 C2 / L2 V2 C2 S2 , S V P
        - S , L2 S2 V2 C2 , V P
      not: fosse > era / foi / ser @verb-form-after(embora,SUBJUNCTIVE)
    against-expectation.2:
      say: L2 embora=although@although-with(embora) | V2 seja=be+SUBJUNCTIVE | C2 talentosa=talented , | S [ ela=she ] | X não=not | V tem=have | O muita=much autoconfiança=confidence .
      also:
        - S X V O , L2 V2 C2 / S , L2 V2 C2 , X V O / L2 S V2 C2 , X V O
        - L2 C2 , S X V O ~V2
        - S , L2 C2 , X V O / S X V O , L2 C2 ~V2
      not: seja > é / ser / será @verb-form-after(embora,SUBJUNCTIVE)
    against-expectation.3:
      say: S [ eu=i ] | V amo=love | O [ a=DEFINITE ] minha=my profissão=profession , | L2 embora=although@although-with(embora) | T2 muitas_vezes=often:muitas_vezes | S2 [ ela=she>it ] | V2 seja=be+SUBJUNCTIVE | C2 estressante=stressful .
      also:
        - S V O , L2 ((T2 S2) V2 C2 / S2 V2 (T2 C2)) / L2 ((T2 S2) V2 C2 / S2 V2 (T2 C2)) , S V O
        - eu amo a minha profissão, embora muitas vezes estressante.
        - embora minha profissão seja muitas vezes estressante, eu a amo.
        - embora minha profissão muitas vezes seja estressante, eu a amo.
    against-expectation.4:
      say: L2 embora=although@although-with(embora) | V2 discutam=argue+SUBJUNCTIVE+they | T2 com_frequência=often , | S eles=they | O@pronoun-before-verb se=each-other:se | V respeitam=respect-verb .
      also:
        - S O V , L2 (V2 T2) / L2 S (V2 T2) , O V / S , L2 V2 T2 , O V / L2 T2 V2 , S O V
        - L2 V2 T2 , O V ~S
        - embora eles discutam com frequência, respeitam-se.
        - embora discutam com frequência, eles respeitam-se.
        - embora discutam com frequência, respeitam-se.
      not: discutam > discutem / discutir / discutiram @verb-form-after(embora,SUBJUNCTIVE)
    against-expectation.5:
      say: S ele=he | O me=i+OBJECT | V reconheceu=recognize+PAST , | L2 embora=although@although-with(embora) | S2 [ eu=i ] | V2 estivesse=be:estar+PAST+SUBJUNCTIVE usando=wear+GERUND | O2 capacete=helmet .
      also:
        - L2 S2 V2 O2 , S O V
        - ele reconheceu-me, embora eu estivesse usando capacete.
    story.1:
      say: S o=DEFINITE restaurante=restaurant de=of Tom=tom | V é=be | C pequeno=small demais=too | M para=for a=DEFINITE festa=party de=of aniversário=birthday de=of Nina=nina .
    story.2:
      say: L2 embora=although | V2 tenha=have+SUBJUNCTIVE+he | O2 comida=food suficiente=enough | R2 para=for todos=everyone , | S ele=he | X só=only | V tem=have | O doze=twelve cadeiras=chair+PLURAL .
    story.3:
      say: L2 embora=although | V2 deteste=hate+SUBJUNCTIVE+he | O2 música=music alta=loud , | S o=DEFINITE Sr._Silva=mr-silva | V oferece=offer | M generosamente=generously | O o=DEFINITE seu=his:seu jardim=garden .
    story.4:
      say: T à=at:a+DEFINITE meia-noite=midnight , | S os=DEFINITE estudantes=student+PLURAL | V estão=be:estar | C cansados=tired demais=too | L2 para=so-that:para | V2 dançar=dance , | L3 e=and | S3 a=DEFINITE música=music | V3 para=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone só=only mais=more uma=one música=song:a_música , | X por_favor=please , | L2 e=and | M2@fragment-alone um_pouco=a-little mais=more alto=loudly !
      clauses: 2=main
  questions:
    - O que Tom não tem em quantidade suficiente? | Cadeiras. | Comida. | Pratos.
    - Quem quer mais música à meia-noite? | O Sr. Silva. | Nina. | Os estudantes.
