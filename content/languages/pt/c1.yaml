emphasis:
  title: Ênfase
  patterns:
    singling-out:
      name: Destacar uma pessoa ou coisa
      shape:
        - foi C quem V O
        - é C que V O
        - foi P que S V
      notes: single-out-with(é_…_que) single-out-with(foi_…_quem)
      forms:
        - Nina encontrou → foi Nina quem encontrou
        - em Tóquio → foi em Tóquio que
    leading-up:
      name: Preparar o ponto principal
      shape:
        - o_que S V é C
        - tudo o_que S V é C
      notes: lead-up-with(o_que) focus-last
      forms: eu quero paz → o que eu quero é paz
  sentences:
    singling-out.1:
      say: V foi=be+PAST@single-out-with(foi_…_quem) | C Nina=nina | S2 quem=RELATIVE | V2 encontrou=find+PAST | O2 o=DEFINITE fóssil=fossil | P2 perto=near da=of+DEFINITE ponte=bridge velha=old .
      clauses: 2=in-C
      also:
        - S2 V2 O2 P2 V C / C V S2 V2 O2 P2 / V C S2 V2 P2 O2
        - foi Nina quem encontrou o fóssil perto da velha ponte.
        - quem encontrou o fóssil perto da velha ponte foi Nina.
        - Nina foi quem encontrou o fóssil perto da velha ponte.
        - V C S2 , P2 , V2 O2
      not: foi Nina quem > isso foi Nina quem @word-not-needed(isso) / esteve Nina quem @word-for-this-sense(ser,estar) / foi Nina qual @single-out-with(foi_…_quem)
    singling-out.2:
      say: V é=be@single-out-with(é_…_que) | C a=DEFINITE simplicidade=simplicity deste=of+this design=design | S2 que=RELATIVE | O2 o=it:o+OBJECT | V2 torna=make:tornar | C2 tão=so-degree bonito=beautiful:bonito .
      clauses: 2=in-C
      also: C V S2 O2 V2 C2
    singling-out.3:
      say: V foi=be+PAST@single-out-with(foi_…_quem) | C a_senhora=you:a_senhora+POLITE | S2 quem=RELATIVE | O2 me=i+OBJECT | V2 tranquilizou=reassure+PAST | L3 quando=when-link | S3 [ eu=i ] | V3 quis=want+PAST | V3b fechar=close | O3 o=DEFINITE estúdio=studio .
      clauses: 2=in-C 3=under-2
      also:
        - L3 S3 V3 V3b O3 , (V C S2 O2 V2 / S2 O2 V2 V C) / S2 O2 V2 L3 S3 V3 V3b O3 V C / C V S2 O2 V2 L3 S3 V3 V3b O3
        - V C S2 , L3 S3 V3 V3b O3 , O2 V2
      not: foi > fui @verb-agrees / esteve @word-for-this-sense(ser,estar) / isso foi @word-not-needed(isso)
    singling-out.4:
      say: V foi=be+PAST@single-out-with(foi_…_que) | P em=in Tóquio=tokyo | L2 que=LINKER | S2 [ nós=we ] | V2 colaboramos=collaborate+PAST | T2 pela_primeira_vez=first-time | M2 em=on um=INDEFINITE grande=large projeto=project .
      clauses: 2=in-P
      also:
        - (V P) L2 (S2 V2 (T2 M2) / (T2 S2) V2 M2)
        - foi em Tóquio que nós colaboramos pela primeira vez em um projeto grande.
        - foi em Tóquio que nós colaboramos em um projeto grande pela primeira vez.
      not: em Tóquio que > Tóquio que @word-needed(em) / em Tóquio quem / em Tóquio qual @single-out-with(foi_…_que)
    singling-out.5:
      say: V é=be@single-out-with(é_…_que) | C o=DEFINITE sarcasmo=sarcasm dele=his , | Cb [ e=and ] não=not as=DEFINITE críticas=criticism+PLURAL , | S2 que=RELATIVE | V2 ofende=offend | O2 os=DEFINITE>his colegas=colleague+PLURAL .
      clauses: 2=in-C
      also:
        - (V C) S2 V2 O2 , Cb / C , Cb , V S2 V2 O2
        - é o sarcasmo, e não as críticas dele, que ofende os colegas.
        - é o sarcasmo, e não as críticas, que ofende os colegas dele.
    leading-up.1:
      say: O2@opener-first(o_que) o_que=what@lead-up-with(o_que) | S2 [ eu=i ] | V2 preciso=need | V é=be | C [ de=of ] uma=INDEFINITE sala=room:a_sala espaçosa=spacious com=with boa=good ventilação=ventilation .
      clauses: 2=S
      also:
        - o que eu preciso é de uma sala espaçosa com ventilação boa.
        - uma sala espaçosa com boa ventilação é o que eu preciso.
    leading-up.2:
      say: O2@opener-first(o_que) o_que=what@lead-up-with(o_que) | S2 [ nós=we ] | M2 mais=more>most | V2 admiramos=admire | P2 em=in>about Nina=nina | V é=be | C sua=her:seu resiliência=resilience em=in tempos=times-period difíceis=difficult .
      clauses: 2=S
      also:
        - O2 S2 V2 M2 P2 V C / C V O2 S2 (M2 V2) P2
        - O2 M2 S2 V2 P2 V C
        - é sua resiliência em tempos difíceis que nós mais admiramos em Nina.
        - V C O2 S2 M2 V2 P2 / P2 , O2 S2 M2 V2 V C
      not: o_que > que / qual / quem @lead-up-with(o_que)
    leading-up.3:
      say: S2@opener-first(o_que) o_que=what@lead-up-with(o_que) | V2 preocupa=worry-someone | O2 os=DEFINITE pesquisadores=researcher+PLURAL | V é=be | C a=DEFINITE perda=loss de=of biodiversidade=biodiversity nos=in+DEFINITE [ nossos=our ] rios=river+PLURAL .
      clauses: 2=S
      also:
        - C V S2 V2 O2
        - é a perda de biodiversidade nos nossos rios que preocupa os pesquisadores.
        - é a perda de biodiversidade nos nossos rios o que preocupa os pesquisadores.
        - a perda de biodiversidade nos nossos rios é que preocupa os pesquisadores.
      not: o_que preocupa > que preocupa / qual preocupa @lead-up-with(o_que) / o_que preocupam @verb-agrees
    leading-up.4:
      say: S tudo=everything>all@lead-up-with(tudo_o_que) | O2 [ o=DEFINITE ] que=RELATIVE | S2 [ eu=i ] | V2 quero=want | T2 depois=after de=of uma=INDEFINITE reunião=meeting entediante=tedious | V é=be | C uma=INDEFINITE caminhada=walk-noun revigorante=refreshing .
      clauses: 2=in-S
      also:
        - T2 , (S O2 S2 V2 V C / C V S O2 S2 V2) / C V S O2 S2 V2 T2 / S O2 S2 V2 V C T2
        - tudo o que eu quero depois de uma reunião entediante é uma revigorante caminhada.
    leading-up.5:
      say: O2@opener-first(o_que) o_que=what@lead-up-with(o_que) | S2 [ o_senhor=you:o_senhor+POLITE ] | V2 deve=should fazer=do | T2 primeiro=first-adv | V é=be | V3@infinitive-first tirar=take-out>unplug | P3 da=from+DEFINITE tomada=unplug+PART | O3 todos=all>every os=DEFINITE eletrodomésticos=appliance+PLURAL da=of+DEFINITE cozinha=kitchen .
      clauses: 2=S 3=C
      also:
        - (O2 S2 V2 T2 / T2 , O2 S2 V2) V V3 (P3 O3) / V3 (P3 O3) V O2 S2 V2 T2
        - O2 S2 T2 V2 V V3 (P3 O3)
        - o que o senhor deve primeiro fazer é tirar da tomada todos os eletrodomésticos da cozinha.
        - o que o senhor deve fazer primeiro é tirar da tomada os eletrodomésticos todos da cozinha.
        - o que o senhor deve primeiro fazer é tirar todos os eletrodomésticos da cozinha da tomada.
        - O2 S2 V2 V , T2 , V3 (P3 O3)
      not: é tirar > é tirando @form-needed(INFINITIVE) / está tirar @word-for-this-sense(ser,estar) / é a tirar @word-not-needed(a)
    story.1:
      say: T toda=all>every manhã=morning , | S o=DEFINITE Sr._Silva=mr-silva | V descobria=discover+IMPERFECT | L2 que=that-clause | S2 mais=more>other uma=one muda=seedling | V2 tinha=PAST_PERFECT desaparecido=disappear+PARTICIPLE | P2 da=from+DEFINITE sua=his:seu horta=garden:a_horta .
      clauses: 2=O
    story.2:
      say: V tenho=have+i>be+i | O certeza=certain:a_certeza | L2 de=of que=that-clause | V2 é=be | C2 o=DEFINITE seu=your cachorro=dog | S3 que=RELATIVE | V3 está=be:estar>PROGRESSIVE destruindo=destroy+GERUND | O3 minhas=my verduras=vegetable:a_verdura+PLURAL .
      clauses: 2=Ob 3=in-C2
    story.3:
      say: M a_contragosto=reluctantly , | S Tom=tom | V concordou=agree-consent+PAST | Vb em=in passar=spend-time | O uma=INDEFINITE noite=night fria=chilly | V2@infinitive-first vigiando=watch:vigiar+GERUND | O2 a=DEFINITE horta=garden:a_horta | M2 com=with ele=he .
    story.4:
      say: O2@opener-first(o_que) o_que=what | S2 eles=they | V2 viram=see+PAST | T2 à=at:a+DEFINITE meia-noite=midnight | V foi=be+PAST | C um=INDEFINITE exército=army de=of caracóis=snail+PLURAL | V3@infinitive-first marchando=march-verb+GERUND | P3 em_direção=toward à=to:a+DEFINITE alface=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T no=in+DEFINITE dia=day seguinte=next:seguinte , | S o=DEFINITE cachorro=dog | V recebeu=receive+PAST | O um=INDEFINITE pedido_de_desculpas=apology formal=formal e=and um=INDEFINITE osso=bone enorme=enormous .
  questions:
    - O que estava destruindo as verduras? | Caracóis. | Pombos. | O cachorro de Tom.
    - O que o cachorro ganhou além do pedido de desculpas? | Um osso. | Uma bola. | Um cobertor.

whatever-happens:
  title: Aconteça o que acontecer
  patterns:
    no-matter-how:
      name: Dizer que o grau não faz diferença
      shape:
        - por_mais C que S V , S V
        - por_mais que S V , S V
      notes: no-matter-with(por_mais_que) verb-form-after(por_mais_que,SUBJUNCTIVE)
      forms:
        - está cansada → por mais cansada que esteja
        - limpamos → por mais que limpemos
    covering-every-case:
      name: Abranger todos os casos possíveis
      shape:
        - quem_quer_que V , …
        - V o_que V , S V
        - V ou não , S V
      notes: no-matter-with(quer_que) whether-or-not-with(ou_não) form-needed(SUBJUNCTIVE)
      forms:
        - acontecer → aconteça o que acontecer
        - ser → seja qual for
        - ir → aonde quer que vá
  sentences:
    no-matter-how.1:
      say: C2@opener-first(por_mais) por_mais=no-matter:por_mais_que@no-matter-with(por_mais_…_que) cansada=tired que=LINKER | V2 esteja=be:estar+SUBJUNCTIVE+she , | S Sara=sara | V é=be | T sempre=always | C delicada=tactful | M com=with os=DEFINITE>her pacientes=patient+PLURAL .
      also:
        - C2 V2 , S T V C M / S (V T) C M , C2 V2 / C2 S V2 , (V T) C M / S , C2 V2 , (V T) C M
        - por mais que esteja cansada, Sara é sempre delicada com os pacientes.
        - por mais que esteja cansada, Sara sempre é delicada com os pacientes.
        - por mais que Sara esteja cansada, é sempre delicada com os pacientes.
        - por mais que Sara esteja cansada, sempre é delicada com os pacientes.
        - Sara é sempre delicada com os pacientes, por mais que esteja cansada.
        - Sara sempre é delicada com os pacientes, por mais que esteja cansada.
      not: esteja > está / estar / estará @verb-form-after(por_mais_que,SUBJUNCTIVE)
    no-matter-how.2:
      say: L2 por_mais=no-matter:por_mais_que@no-matter-with(por_mais_que) que=LINKER | S2 [ você=you ] | O2 me=i+OBJECT | V2 bajule=flatter+SUBJUNCTIVE , | S [ eu=i ] | X não=not | V vou=go>FUTURE emprestar=lend | O meu=my carro=car | R [ para=to você=you ] .
      also: S X V (O R) , L2 S2 O2 V2 / L2 S2 O2 V2 , S X V R O
      not: bajule > bajula / bajular / bajulará @verb-form-after(por_mais_que,SUBJUNCTIVE)
    no-matter-how.3:
      say: L2 por_mais=no-matter:por_mais_que@no-matter-with(por_mais_que) que=LINKER | S2 a_gente=we:a_gente | V2 limpe=clean-verb+SUBJUNCTIVE | O2 a=DEFINITE sacada=balcony , | S os=DEFINITE pombos=pigeon+PLURAL | T sempre=always | V voltam=return .
      also: S (T V) , L2 S2 V2 O2 / L2 S2 V2 O2 , S V T
    no-matter-how.4:
      say: S [ um=INDEFINITE ] jornalista=journalist | V deve=must:dever verificar=check | O todo=all>every boato=rumor , | C2@opener-first(por_mais) por_mais=no-matter:por_mais_que@no-matter-with(por_mais_…_que) plausível=plausible que=LINKER | V2 pareça=seem+SUBJUNCTIVE>sound-verb .
      also:
        - C2 V2 , S V O
        - um jornalista deve verificar todo boato, por mais que pareça plausível.
        - por mais que pareça plausível, um jornalista deve verificar todo boato.
      not: que pareça > que parece @verb-form-after(por_mais_que,SUBJUNCTIVE) / como pareça / pareça @fixed-pair(por_mais,que)
    no-matter-how.5:
      say: C2@opener-first(por_mais) por_mais=no-matter:por_mais_que@no-matter-with(por_mais_…_que) assustadora=daunting que=LINKER | S2 a=DEFINITE tarefa=task | V2 pareça=seem+SUBJUNCTIVE , | S estas=this mulheres=woman+PLURAL | V vão=go>FUTURE terminá-la=finish+it .
      also:
        - C2 V2 S2 , S V / S V , C2 (S2 V2)
        - por mais que a tarefa pareça assustadora, estas mulheres vão terminá-la.
        - estas mulheres vão terminá-la, por mais que a tarefa pareça assustadora.
        - por mais que pareça assustadora a tarefa, estas mulheres vão terminá-la.
    covering-every-case.1:
      say: V2 aconteça=happen+SUBJUNCTIVE o_que=whatever:o_que@no-matter-with(aconteça_o_que_acontecer) acontecer=happen+FUTURE+SUBJUNCTIVE | P2 no=at+DEFINITE trabalho=work-noun , | S [ você=you ] | T sempre=always | V pode=can | Vb desabafar=confide | M comigo=with+i .
      also:
        - V2 P2 , S V (T Vb-M) / S (T V) Vb M , V2 P2 / V2 P2 , S V Vb T M
        - P2 , V2 , S (T V) Vb M / S V Vb (T M) , V2 P2
      not: aconteça > acontece / acontecerá / aconteceu @fixed-expression(aconteça_o_que_acontecer)
    covering-every-case.2:
      say: S2@opener-first(quem_quer_que) quem_quer_que=whoever@no-matter-with(quem_quer_que) | V2 tenha=PERFECT+SUBJUNCTIVE projetado=design-verb+PARTICIPLE | O2 este=this mecanismo=mechanism engenhoso=ingenious | V entendia=understand+IMPERFECT>know | M muito=much | O de=of>about relógios=clock+PLURAL .
      clauses: 2=S
      also: quem quer que tenha projetado este engenhoso mecanismo entendia muito de relógios.
      not: tenha > tem / tinha / ter @verb-form-after(quem_quer_que,SUBJUNCTIVE)
    covering-every-case.3:
      say: S [ nós=we ] | V temos=must que=must+PART pagar=pay | O a=DEFINITE fatura=invoice , | V2 gostemos=like+SUBJUNCTIVE+we | X2@adverb-after-verb ou=or@whether-or-not-with(ou_não) não=not | O2 do=of+DEFINITE resultado=result .
      also: V2 (X2 O2) , S V O / S V O , V2 O2 X2 / V2 S X2 O2 , V O
    covering-every-case.4:
      say: P2@opener-first(aonde_quer_que) aonde_quer_que=wherever:aonde_quer_que@no-matter-with(aonde_quer_que) | V2 vá=go+SUBJUNCTIVE+she , | S Mia=mia | V leva=take:levar | O um=INDEFINITE caderno_de_desenho=sketchbook e=and alguns=a-few lápis=pencil+PLURAL .
      also:
        - P2 S V2 , V O / S V O P2 V2 / S , P2 V2 , V O
        - aonde quer que vá, Mia leva alguns lápis e um caderno de desenho.
        - aonde quer que Mia vá, leva alguns lápis e um caderno de desenho.
        - Mia leva alguns lápis e um caderno de desenho aonde quer que vá.
      not: vá > vai / ir / irá @verb-form-after(aonde_quer_que,SUBJUNCTIVE)
    covering-every-case.5:
      say: V2@opener-first(seja_qual_for) seja=be+SUBJUNCTIVE qual=which>whichever@no-matter-with(seja_qual_for) for=be+FUTURE+SUBJUNCTIVE | S2 o=DEFINITE roteiro=itinerary escolhido=choose+PARTICIPLE , | S [ o_senhor=you:o_senhor+POLITE ] | V vai=go>FUTURE passar=spend-time | O duas=two noites=night+PLURAL | P na=on+DEFINITE península=peninsula .
      also:
        - S V O P , V2 S2 / S , V2 S2 , V O P
        - V2 S2 , S V P O
    story.1:
      say: S Omar=omar | V prometeu=promise+PAST | R à=to:a+DEFINITE filha=daughter | L2 que=that-clause | V2 tocaria=play-music+CONDITIONAL+he | O2 violão=guitar | P2 na=at+DEFINITE festa=party dela=her , | V3 acontecesse=happen+PAST+SUBJUNCTIVE o_que=whatever:o_que acontecesse=happen+PAST+SUBJUNCTIVE .
      clauses: 2=O 3=under-2
    story.2:
      say: T naquele=on+that dia=day , | L2 por_mais=no-matter:por_mais_que que=LINKER | V2 procurasse=search+PAST+SUBJUNCTIVE+he , | S ele=he | X não=not | V conseguia=can:conseguir+IMPERFECT encontrar=find | O o=DEFINITE>his violão=guitar .
    story.3:
      say: L2 quer=whether:quer | S2 você=you | V2 tenha=have+SUBJUNCTIVE | O2 um=INDEFINITE instrumento=instrument | X2@adverb-after-verb ou=or não=not , | S dez=ten crianças=child+PLURAL | V estão=be:estar>PROGRESSIVE esperando=expect+GERUND | O um=INDEFINITE show=concert .
    story.4:
      say: S ele=he | V distribuiu=hand-out+PAST | O panelas=pot+PLURAL e=and colheres=spoon+PLURAL de_pau=wooden:de_pau , | L2 e=and | S2 o=DEFINITE show=concert improvisado=spontaneous:improvisado | V2 foi=be+PAST | C2 um=INDEFINITE sucesso=success fenomenal=phenomenal .
      clauses: 2=main
    story.5:
      say: S essa=that:esse | V foi=be+PAST | C a=DEFINITE melhor=good+SUPERLATIVE coisa=thing | S2 que=RELATIVE | T2 já=already>ever | V2 saiu=exit+PAST>come+out | P2 das=from+DEFINITE suas=your panelas=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - Qual era o problema de Omar? | Ele tinha perdido o violão. | Ele tinha machucado a mão. | Ele tinha esquecido as músicas.
    - O que as crianças fizeram com as panelas? | Fizeram música. | Prepararam uma sopa. | Construíram uma torre.

hindsight:
  title: Olhando para trás
  patterns:
    another-present:
      name: Imaginar como outro passado mudaria o presente
      shape: se S tivesse V+do , S V+ria agora
      notes: mixed-condition unreal-past-with(se_tivesse) unreal-result-with(-ria)
      forms:
        - ontem → se tivesse carregado
        - agora → não estaríamos perdidos
    deducing-the-past:
      name: Deduzir o que aconteceu
      shape:
        - S deve ter V+do
        - S pode ter V+do
        - S não pode ter V+do
      notes: past-deduction-with(deve_ter) possibility-with(pode_ter) verb-form-after(ter,PARTICIPLE)
      forms:
        - comeu → deve ter comido
        - venceu → não pode ter vencido
  sentences:
    another-present.1:
      say: L2 se=if | S2 [ eu=i ] | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE carregado=charge-battery+PARTICIPLE | O2 o=DEFINITE>my celular=phone:o_celular | T2 ontem_à_noite=last-night , | S [ nós=we ] | X não=not | V estaríamos=be:estar+CONDITIONAL@mixed-condition | C perdidos=lost | T agora=now .
      also: L2 (S2 V2 O2 T2 / T2 S2 V2 O2) , ((T S) X V C / S X V (C T)) / ((T S) X V C / S X V (C T)) L2 (S2 V2 O2 T2 / T2 S2 V2 O2)
      not: estaríamos > estivéssemos / estaremos / estejamos @form-needed(CONDITIONAL)
    another-present.2:
      say: L2 se=if | S2 [ você=you ] | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE usado=wear+PARTICIPLE | O2 sapatos=shoe+PLURAL melhores=good+COMPARATIVE , | X não=not | V estaria=be:estar+CONDITIONAL+you>have+you@mixed-condition | C com=with bolhas=blister+PLURAL | T agora=now .
      also:
        - L2 S2 V2 O2 , (T X V C / X V T C) / L2 V2 O2 , ((T S2) X V C / S2 X V (C T)) / ((T S2) X V C / S2 X V (C T)) L2 V2 O2 / X V C T L2 S2 V2 O2
        - se você tivesse usado melhores sapatos, não estaria com bolhas agora.
      not: tivesse usado > teria usado / tem usado @subjunctive-for-unreal / tivesse usar @verb-form-after(tivesse,PARTICIPLE)
    another-present.3:
      say: T hoje=today | S [ ele=he ] | V seria=be+CONDITIONAL@mixed-condition | C carpinteiro=carpenter | L2 se=if | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE+he terminado=finish+PARTICIPLE | O2 o=DEFINITE>his aprendizado=apprenticeship .
      also: S (T V C / V (C T)) L2 V2 O2 / L2 V2 O2 , ((T S) V C / S V (C T)) / L2 S V2 O2 , (T V C / V (C T))
      not: seria > fosse / será / seja @form-needed(CONDITIONAL)
    another-present.4:
      say: L2 se=if | X2 não=not | V2 tivessem=PAST_PERFECT+SUBJUNCTIVE+they esbanjado=squander+PARTICIPLE | O2 a=DEFINITE>their herança=inheritance , | S [ eles=they ] | T ainda=still | V teriam=have+CONDITIONAL>own-verb@mixed-condition | O o=DEFINITE pomar=orchard .
      also:
        - S (T V) O L2 X2 V2 O2 / L2 S X2 V2 O2 , (T V) O / L2 X2 V2 O2 , S V T O
        - S , L2 X2 V2 O2 , T V O
    another-present.5:
      say: S Sara=sara | V seria=be+CONDITIONAL@mixed-condition | C médica=doctor+FEMININE | T hoje=today | L2 se=if | S2 os=DEFINITE pais=parent+PLURAL [ dela=her ] | X2 não=not | V2 tivessem=PAST_PERFECT+SUBJUNCTIVE [ se=REFLEXIVE ] sacrificado=sacrifice-verb+PARTICIPLE | M2 tanto=so-degree:tanto+much:tanto ?
      also:
        - ((T S) V C / S V T C) L2 S2 X2 V2 M2 / L2 S2 X2 V2 M2 , ((T S) V C / S V (C T))
        - Sara seria médica hoje se os pais dela não se tivessem sacrificado tanto?
    deducing-the-past.1:
      say: S alguém=someone | V deve=must-deduction@past-deduction-with(deve_ter) ter=PERFECT comido=eat+PARTICIPLE | O o=DEFINITE bolo=cake , | L2 porque=because | V2 há=exist | O2@existing-thing-after-verb migalhas=crumb+PLURAL | P2 por_toda_parte=everywhere .
      also:
        - S V O , L2 P2 V2 O2
        - L2 V2 O2 P2 , S V O
        - alguém deve ter comido o bolo, porque tem migalhas por toda parte.
        - alguém deve ter comido o bolo, porque por toda parte tem migalhas.
      not: ter comido > ter comeu @verb-form-after(ter,PARTICIPLE) / tem comido @one-verb-changes / comido @word-needed(ter)
    deducing-the-past.2:
      say: S seu=your passaporte=passport | X não=not | V pode=can@past-deduction-with(não_pode_ter) ter=PERFECT vencido=expire+PARTICIPLE , | L2 porque=because | S2 [ você=you ] | O2 [ o=it:o+OBJECT ] | V2 renovou=renew+PAST | T2 [ ainda=still>only ] no=in+DEFINITE ano=year passado=last-previous .
      also:
        - S X V , L2 T2 S2 O2 V2
        - o seu passaporte não pode ter vencido, porque você renovou ainda no ano passado.
        - seu passaporte não pode ter vencido, porque você o renovou ano passado.
    deducing-the-past.3:
      say: S [ eu=i ] | V posso=may@possibility-with(posso_ter) ter=PERFECT perdido=lose+PARTICIPLE>misplace | O o=DEFINITE recibo=receipt | L2 enquanto=while | V2 arrumava=tidy-verb+IMPERFECT+i | O2 o=DEFINITE escritório=office .
      also: L2 V2 O2 , S V O / L2 S V2 O2 , V O / V O L2 S V2 O2
      not: ter perdido > tenho perdido @one-verb-changes / ter perdi @verb-form-after(ter,PARTICIPLE) / ser perdido @auxiliary-forms-tense(ter,PERFECT)
    deducing-the-past.4:
      say: S os=DEFINITE radiadores=radiator+PLURAL | V estão=be:estar | C frios=cold , | L2 [ então=so:então ] | S2 o=DEFINITE aquecimento=heating | V2 deve=must-deduction@past-deduction-with(deve_ter) ter=PERFECT parado=stop+PARTICIPLE | T2 durante=during a=DEFINITE noite=night .
      clauses: 2=main
      also: S V C , L2 (T2 S2) V2
    deducing-the-past.5:
      say: S os=DEFINITE alpinistas=mountaineer+PLURAL | V podem=may@possibility-with(podem_ter) ter=PERFECT voltado=return+PARTICIPLE>turn-back | M por_causa=because-of do=of+DEFINITE terreno=terrain difícil=difficult .
      also:
        - M , S V / S , M , V
        - os alpinistas podem ter voltado por causa do difícil terreno.
      not: ter voltado > ter voltados @word-never-changes(voltado) / ser voltado @auxiliary-forms-tense(ter,PERFECT) / têm voltado @one-verb-changes
    story.1:
      say: S Mia=mia | V encontrou=find+PAST | O um=INDEFINITE buquê=bouquet de=of violetas=violet+PLURAL | P na=at+DEFINITE porta=door do=of+DEFINITE seu=her:seu estúdio=studio , | L2 mas=but | X2 não=not | V2 havia=exist+IMPERFECT | O2@existing-thing-after-verb nenhum=none bilhete=note .
      clauses: 2=main
    story.2:
      say: S algum=some admirador=admirer tímido=timid | V deve=must-deduction ter=PERFECT deixado=leave-behind+PARTICIPLE | O as=DEFINITE flores=flower+PLURAL>they | R para=for você=you | L2 e=and | V2 fugido=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 se=if | S2 eu=i | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE chegado=arrive+PARTICIPLE>come | P2 ao=to:a+DEFINITE trabalho=work-noun | T2 no_horário=on-time , | V saberia=know+CONDITIONAL+i | C3 quem=who | V3 é=be .
      clauses: 3=O
    story.4:
      say: S elas=they | V especularam=speculate+PAST | T o=DEFINITE dia=day todo=all , | L2 até=until que=LINKER | S2 Omar=omar | V2 entrou_correndo=rush-in+PAST , | M2 à_procura=look-for:à_procura_de do=of+DEFINITE presente=gift de=of>for Sara=sara .
    story.5:
      say: V devo=must-deduction+i ter=PERFECT deixado=leave-behind+PARTICIPLE | O as=DEFINITE flores=flower+PLURAL | P aqui=here | L2 enquanto=while | V2 amarrava=tie+IMPERFECT+i | O2 o=DEFINITE>my cadarço=shoelace !
  questions:
    - Para quem eram as flores, na verdade? | Para Sara. | Para Mia. | Para Nina.
    - Para que Omar deve ter largado as flores? | Para amarrar o cadarço. | Para atender o celular. | Para procurar as chaves.

saying-it-briefly:
  title: Em poucas palavras
  patterns:
    act-after-act:
      name: Encadear ações de forma concisa
      shape:
        - tendo V+do O , S V
        - após V O , S V
        - V+do S , S V
      notes: after-with(tendo) after-with(após) shared-subject
      forms:
        - cresci → tendo crescido
        - reformamos a cozinha → reformada a cozinha
    accompanying-circumstance:
      name: Acrescentar o que ocorre ao mesmo tempo
      shape:
        - S V , V+ndo O
        - S V com S C
      notes: accompanying-with(-ndo) accompanying-with(com) shared-subject
      forms:
        - apertar → apertando
        - os dedos estão dormentes → com os dedos dormentes
  sentences:
    act-after-act.1:
      say: L2 após=after:após@after-with(após) | V2 esmiuçar=scrutinize+INFINITIVE@shared-subject | O2 cada=every página=page do=of+DEFINITE contrato=contract , | S a=DEFINITE Sra._Novak=ms-novak | T finalmente=finally | O [ o=it:o+OBJECT ] | V assinou=sign+PAST .
      also: L2 V2 O2 , (T S O V / S O V T) / S , L2 V2 O2 , T O V / (S T) O V L2 V2 O2 / T , L2 V2 O2 , S O V
      not: esmiuçar > de esmiuçar @word-not-needed(de) / esmiuçando / esmiuçou @verb-form-after(após,INFINITIVE)
    act-after-act.2:
      say: V2@infinitive-first tendo=PERFECT+GERUND@shared-subject crescido=grow-up+PARTICIPLE | P2 no=in+DEFINITE Canadá=canada , | S [ eu=i ] | V estou=be:estar | C acostumada=accustomed | M a=to:a invernos=winter+PLURAL longos=long e=and frios=cold .
      also:
        - S , V2 P2 , V C M / S V C M , V2 P2
        - tendo crescido no Canadá, eu estou acostumada a invernos frios e longos.
        - tendo crescido no Canadá, eu estou acostumada a longos e frios invernos.
        - tendo eu crescido no Canadá, estou acostumada a invernos longos e frios.
        - eu estou acostumada a invernos frios e longos, tendo crescido no Canadá.
      not: tendo crescido > tendo crescida @word-never-changes(crescido) / sendo crescido @auxiliary-forms-tense(ter,PERFECT) / tendo crescer @verb-form-after(tendo,PARTICIPLE)
    act-after-act.3:
      say: V2@clause-before-main reformada=renovate+PARTICIPLE@word-agrees-with(reformada,cozinha) | S2 a=DEFINITE cozinha=kitchen , | S [ nós=we ] | V ficamos=stay+PAST>have+remain | C sem=without>none dinheiro=money | M para=for móveis=furniture novos=new .
      also:
        - S V C M , V2 S2
        - reformada a cozinha, nós ficamos sem dinheiro para novos móveis.
      not: reformada > reformado / reformados @word-agrees-with(reformada,cozinha) / reformar @form-needed(PARTICIPLE)
    act-after-act.4:
      say: V2@infinitive-first tendo=PERFECT+GERUND@after-with(tendo) coletado=collect:coletar+PARTICIPLE | O2 espécimes=specimen+PLURAL suficientes=enough , | S as=DEFINITE pesquisadoras=researcher+FEMININE+PLURAL | V voltaram=return+PAST | P ao=to:a+DEFINITE laboratório=laboratory .
      also:
        - S , V2 O2 , V P / S V P , V2 O2
        - tendo coletado suficientes espécimes, as pesquisadoras voltaram ao laboratório.
    act-after-act.5:
      say: V2@infinitive-first [ tendo=PERFECT+GERUND@shared-subject sido=be+PARTICIPLE>PASSIVE ] enganado=cheat-swindle+PARTICIPLE | T2 uma_vez=once , | S Tom=tom | T agora=now | V desconfia=suspect:desconfiar>be+wary | O de=of ofertas=offer-noun+PLURAL baratas=cheap demais=too>unusually .
      also:
        - V2 T2 , (T S V / S V T) O / S , V2 T2 , (T V) O / (S T) V O , V2 T2
        - tendo sido uma vez enganado, Tom agora desconfia de ofertas baratas demais.
        - tendo sido uma vez enganado, agora Tom desconfia de ofertas baratas demais.
    accompanying-circumstance.1:
      say: S Leo=leo | V correu=run+PAST | P pela=along:por+DEFINITE plataforma=platform , | V2@infinitive-first apertando=clutch+GERUND@accompanying-with(apertando) | O2 a=DEFINITE>his passagem=ticket | P2 na=in+DEFINITE mão=hand .
      also: V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P / S V P , V2 P2 O2
      not: apertando > apertado / apertar @form-needed(GERUND) / com apertando @word-not-needed(com)
    accompanying-circumstance.2:
      say: S [ nós=we ] | V esperamos=wait+PAST | O o=DEFINITE último=last ônibus=bus | L2 [ com=with@accompanying-with(com) ] | S2 os=DEFINITE>our dedos=finger+PLURAL | C2 dormentes=numb | M2 de=of>because-of frio=cold-noun .
      also: L2 S2 C2 M2 , S V O / S , L2 S2 C2 M2 , V O
    accompanying-circumstance.3:
      say: S os=DEFINITE dois=two amigos=friend+PLURAL idosos=elderly | V ficaram=stay+PAST sentados=sit | P no=in+DEFINITE jardim=garden , | V2@infinitive-first relembrando=reminisce+GERUND@accompanying-with(relembrando) | O2 a=DEFINITE>their juventude=youth .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P , S V , V2 O2 / S V V2 O2 P
        - sentados no jardim, os dois amigos idosos ficaram relembrando a juventude.
        - os dois amigos idosos, sentados no jardim, ficaram relembrando a juventude.
        - os dois amigos idosos ficaram relembrando a juventude, sentados no jardim.
        - os dois idosos amigos ficaram sentados no jardim, relembrando a juventude.
        - os dois amigos idosos ficaram no jardim, sentados, relembrando a juventude.
    accompanying-circumstance.4:
      say: S [ eu=i ] | X não=not | V consigo=can:conseguir me=REFLEXIVE concentrar=concentrate | O no=on+DEFINITE trabalho=work-noun | L2 com=with@accompanying-with(com) | S2 carros=car+PLURAL | V2 buzinando=honk+GERUND | P2 embaixo=under>outside-of da=of+DEFINITE [ minha=my ] janela=window .
      also:
        - L2 S2 V2 P2 , S X V O
        - eu não consigo concentrar-me no trabalho com carros buzinando embaixo da minha janela.
      not: buzinando > buzinam / buzinar / buzinado @form-needed(GERUND)
    accompanying-circumstance.5:
      say: S os=DEFINITE passageiros=passenger+PLURAL | V saíram=leave+PAST | P do=from+DEFINITE trem=train abafado=stuffy , | V2@infinitive-first reclamando=complain+GERUND>grumble@accompanying-with(reclamando) | O2 do=of+DEFINITE longo=long atraso=delay .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P
        - os passageiros saíram do trem abafado, reclamando do atraso longo.
      not: reclamando > reclamados / reclamar @form-needed(GERUND) / com reclamando @word-not-needed(com)
    story.1:
      say: L2 após=after:após | V2 fechar=close | O2 o=DEFINITE restaurante=restaurant | T2 no=at+DEFINITE fim=end da=of+DEFINITE noite=night , | S Tom=tom | V ouviu=hear+PAST | O algo=something | V3@infinitive-first farfalhando=rustle+GERUND | P3 entre=among as=DEFINITE caixas=box+PLURAL .
      clauses: 3=in-O
    story.2:
      say: S ele=he | V se=REFLEXIVE esgueirou=creep+PAST | P em_direção=toward ao=to:a+DEFINITE barulho=noise , | M com=with o=DEFINITE>his coração=heart disparado=pound-beat:disparar+PARTICIPLE | Mb e=and uma=INDEFINITE frigideira=frying-pan na=in+DEFINITE mão=hand .
    story.3:
      say: M em_vez=instead-of de=of um=INDEFINITE ladrão=thief , | V encontrou=find+PAST+he | O um=INDEFINITE gatinho=kitten de_rua=stray | V2@infinitive-first roendo=gnaw+GERUND | O2 um=INDEFINITE pedaço=piece de=of pão=bread .
      clauses: 2=in-O
    story.4:
      say: V2@infinitive-first tendo=PERFECT+GERUND comido=eat+PARTICIPLE | O2 o=DEFINITE melhor=good+SUPERLATIVE peixe=fish de=of Tom=tom , | S o=DEFINITE pequeno=small convidado=guest | V adormeceu=fall-asleep+PAST | P no=in+DEFINITE chapéu=hat dele=his .
    story.5:
      say: T agora=now | S o=DEFINITE minúsculo=tiny gourmet=gourmet | V janta=dine | P lá=there | Tb toda=all>every noite=evening | L2 e=and | T2 nunca=never | V2 pagou=pay+PAST | O2 uma=INDEFINITE conta=bill .
      clauses: 2=main
  questions:
    - O que estava fazendo barulho? | Um gatinho. | Um ladrão. | Um ouriço.
    - Onde o visitante adormeceu? | No chapéu de Tom. | Em uma caixa. | Na frigideira.

reports:
  title: Relatórios
  patterns:
    naming-an-action:
      name: Falar de uma ação como substantivo
      shape: a …ção de … V O
      notes: action-as-noun-with(-ção) verb-agrees
      forms:
        - restaurar a ponte → a restauração da ponte
        - demolir → a demolição
        - suspender → a suspensão
        - descobrir → a descoberta
    formal-links:
      name: Ligar ideias em estilo formal
      shape:
        - em_vista de … , S V
        - devido a … , S V
        - de_acordo com … , S V
      notes: formal-link-with(em_vista_de) formal-link-with(devido_a) formal-link-with(a_respeito_de)
      forms:
        - por causa de → devido a
        - sobre → a respeito de
  sentences:
    naming-an-action.1:
      say: S a=DEFINITE restauração=restoration@action-as-noun-with(-ção) da=of+DEFINITE ponte=bridge velha=old | V levará=take-time:levar+FUTURE | T@duration-after-verb pelo_menos=at-least dois=two anos=year+PLURAL .
      also:
        - a restauração da velha ponte levará pelo menos dois anos.
        - restaurar a ponte velha levará pelo menos dois anos.
        - restaurar a velha ponte levará pelo menos dois anos.
        - a restauração da ponte velha levará dois anos, pelo menos.
        - a restauração da velha ponte levará dois anos, pelo menos.
      not: a restauração da > o restauração da @noun-gender(restauração,FEMININE) / a restaurar da @action-as-noun-with(-ção) / a restauração a @word-needed(de)
    naming-an-action.2:
      say: S a=DEFINITE demolição=demolition@action-as-noun-with(-ção) do=of+DEFINITE teatro=theater | V provocou=provoke+PAST | O uma=INDEFINITE onda=wave de=of reclamações=complaint+PLURAL dos=from+DEFINITE moradores=resident+PLURAL locais=local .
      not: demolição > demolir / demolindo / demolido @action-as-noun-with(-ção)
    naming-an-action.3:
      say: S a=DEFINITE inspeção=inspection@action-as-noun-with(-ção) regular=regular dos=of+DEFINITE equipamentos=equipment+PLURAL | V reduz=reduce | M substancialmente=substantially | O a=DEFINITE probabilidade=likelihood de=of acidentes=accident+PLURAL .
      also: S V O M
      not: reduz > reduzem / reduzir @verb-agrees / redução @word-for-this-sense(reduz,redução)
    naming-an-action.4:
      say: S nossa=our colaboração=collaboration@action-as-noun-with(-ção) com=with a=DEFINITE universidade=university | V levou=lead-to+PAST | O à=to:a+DEFINITE descoberta=discovery de=of uma=INDEFINITE nova=new espécie=species .
      also: nossa colaboração com a universidade levou à descoberta de uma espécie nova.
    naming-an-action.5:
      say: S a=DEFINITE suspensão=suspension@action-as-noun-with(-são) do=of+DEFINITE serviço=service-transport de=of balsas=ferry+PLURAL | V deixou=leave-in-state+PAST | O vários=several vilarejos=village+PLURAL | C completamente=completely isolados=isolated .
      also:
        - S V C O
        - a suspensão do serviço de balsas deixou vários vilarejos isolados completamente.
    formal-links.1:
      say: M em_vista=in-view-of@formal-link-with(em_vista_de) dos=of+DEFINITE danos=damage+PLURAL estruturais=structural , | S a=DEFINITE biblioteca=library | V permanecerá=remain+FUTURE | C fechada=closed | T por_tempo_indeterminado=indefinitely .
      also: S V C T , M / S , M , V C T / M , S V T C
      not: dos > os / aos / nos @fixed-expression(em_vista_de)
    formal-links.2:
      say: V escrevo=write+i | M a_respeito=with-regard-to@formal-link-with(a_respeito_de) da=of+DEFINITE fatura=invoice | O2 que=RELATIVE | S2 [ o_senhor=you:o_senhor+POLITE ] | V2 enviou=send+PAST | T2 [ na=in+DEFINITE ] semana=week passada=last-previous .
      clauses: 2=in-M
    formal-links.3:
      say: M devido=owing-to@formal-link-with(devido_a) a=to:a uma=INDEFINITE falha=malfunction técnica=technical , | V tivemos=must+PAST+we que=must+PART adiar=postpone | O sua=your consulta=appointment .
      also:
        - V O M
        - devido a uma falha técnica, tivemos de adiar sua consulta.
        - tivemos de adiar sua consulta devido a uma falha técnica.
        - por uma falha técnica, tivemos que adiar sua consulta.
        - por uma falha técnica, tivemos de adiar sua consulta.
        - por uma falha técnica, tivemos que adiar a sua consulta.
        - tivemos que adiar sua consulta por uma falha técnica.
        - tivemos que adiar a sua consulta por uma falha técnica.
        - tivemos de adiar sua consulta por uma falha técnica.
      not: devido a > devido de / devido por @fixed-pair(devido,a) / devida a @word-never-changes(devido)
    formal-links.4:
      say: M de_acordo=in-accordance-with@formal-link-with(de_acordo_com) com=with as=DEFINITE novas=new regras=rule+PLURAL , | S todos=all os=DEFINITE candidatos=applicant+PLURAL | V devem=must:dever atender=meet-satisfy | O aos=to:a+DEFINITE mesmos=same critérios=criterion+PLURAL .
      also:
        - S V O , M / S , M , V O
        - de acordo com as regras novas, todos os candidatos devem atender aos mesmos critérios.
        - todos os candidatos devem atender aos mesmos critérios, de acordo com as regras novas.
        - de acordo com as novas regras, os candidatos devem todos atender aos mesmos critérios.
        - de acordo com as novas regras, os candidatos todos devem atender aos mesmos critérios.
      not: com > de / para / sobre @fixed-expression(de_acordo_com)
    formal-links.5:
      say: M em_termos=in-terms-of@formal-link-with(em_termos_de) de=of custo=cost-noun , | S a=DEFINITE diferença=difference entre=between as=DEFINITE duas=two opções=option+PLURAL | V é=be | C insignificante=negligible .
      also:
        - S V C M / S , M , V C / M , V C S / S V , M , C
        - a diferença em termos de custo entre as duas opções é insignificante.
    story.1:
      say: S o=DEFINITE relatório=report de=of Nina=nina | V mostrou=show+PAST | L2 que=that-clause | S2 a=DEFINITE remoção=removal da=of+DEFINITE vegetação=vegetation silvestre=wild:silvestre | V2 era=be+IMPERFECT | C2 prejudicial=detrimental | M2 às=to:a+DEFINITE abelhas=bee+PLURAL da=of+DEFINITE cidade=town .
      clauses: 2=O
    story.2:
      say: M em_vista=in-view-of desses=of+this:esse resultados=result+PLURAL , | V recomendo=recommend+i | O a=DEFINITE criação=create+VERBAL_NOUN de=of um=INDEFINITE prado=meadow | P2 onde=where-link | S2 as=DEFINITE flores_silvestres=wildflower+PLURAL | V2 possam=can+SUBJUNCTIVE prosperar=flourish:prosperar .
      clauses: 2=in-O
    story.3:
      say: M devido=owing-to a=to:a restrições=constraint+PLURAL financeiras=financial , | S a=DEFINITE cidade=town | X só=only | V pôde=can+PAST oferecer=offer | O um=INDEFINITE prêmio=prize | R para=for o=DEFINITE jardim=garden com=with mais=more>most abelhas=bee+PLURAL .
    story.4:
      say: T após=after:após uma=INDEFINITE inspeção=inspection metódica=methodical de=of quarenta=forty jardins=garden+PLURAL , | S os=DEFINITE jurados=judge-contest+PLURAL | V anunciaram=announce+PAST | O sua=their:seu decisão=decision .
    story.5:
      say: S o=DEFINITE vencedor=winner | V foi=be+PAST | C Omar=omar , | S2 que=RELATIVE | T2 desde=since abril=april | X2 simplesmente=simply | V2 se=REFLEXIVE esquecia=forget+IMPERFECT | V2b de=of cortar=cut | O2 a=DEFINITE>his grama=grass .
      clauses: 2=in-C
  questions:
    - Por que a cidade não criou um prado? | Faltava dinheiro. | Faltava terreno. | Havia dúvidas sobre o relatório.
    - Por que Omar venceu? | Ele não tinha cortado a grama. | Ele tinha plantado rosas. | Ele tinha comprado abelhas.

careful-claims:
  title: Afirmações cautelosas
  patterns:
    tendencies-and-appearances:
      name: Descrever tendências e aparências
      shape:
        - S tende a V
        - S parece V
      notes: tendency-with(tender_a) seeming-with(parecer)
      forms:
        - sofrem → tendem a sofrer
        - alivia → parece aliviar
    partial-denial:
      name: Negar só parte de uma ideia
      shape:
        - S não V necessariamente C
        - S nem sempre V
        - não é que S V , …
      notes: partial-denial-with(não_necessariamente) partial-denial-with(nem) verb-form-after(não_é_que,SUBJUNCTIVE)
      forms:
        - sempre → nem sempre
        - tudo → nem tudo
        - eu sou → não é que eu seja
  sentences:
    tendencies-and-appearances.1:
      say: S pessoas=people com=with empregos=job+PLURAL sedentários=sedentary | V tendem=tend@tendency-with(tender_a) | Vb a=to:a sofrer=suffer | O de=from dor=pain nas=in+DEFINITE costas=back-body e=and fadiga=fatigue .
      also: pessoas com empregos sedentários tendem a sofrer de fadiga e dor nas costas.
      not: a sofrer > sofrer / em sofrer @verb-takes-preposition(tender,a) / a sofrem @one-verb-changes
    tendencies-and-appearances.2:
      say: S o=DEFINITE novo=new remédio=medicine | V parece=seem@seeming-with(parecer) | Vb aliviar=alleviate | O [ a=DEFINITE ] dor=pain | L2 sem=without | V2 causar=cause | O2 efeitos_colaterais=side-effect+PLURAL graves=serious:grave .
      also:
        - L2 V2 O2 , S V Vb O
        - o remédio novo parece aliviar a dor sem causar efeitos colaterais graves.
        - o novo remédio parece aliviar a dor sem causar graves efeitos colaterais.
        - S , L2 V2 O2 , V Vb O
        - o remédio novo parece aliviar a dor sem causar graves efeitos colaterais.
      not: aliviar > de aliviar @word-not-needed(de) / alivia / aliviando @verb-form-after(parece,INFINITIVE)
    tendencies-and-appearances.3:
      say: S [ eu=i ] | V costumo=tend:costumar@tendency-with(costumar) | Vb confiar=trust | O na=in+DEFINITE [ minha=my ] intuição=intuition | L2 quando=when-link | V2 preciso=need+i>must+i decidir=decide | M2 rápido=quickly:rápido .
      also: L2 V2 M2 , S V Vb O / L2 S V2 M2 , V Vb O / V Vb O L2 S V2 M2 / S , L2 V2 M2 , V Vb O
    tendencies-and-appearances.4:
      say: S este=this quadro=painting | V parece=seem@seeming-with(parecer) | Vb retratar=portray | O uma=INDEFINITE família=family de=of camponeses=peasant+PLURAL | V2@infinitive-first voltando=return+GERUND | P2 do=from+DEFINITE campo=field .
      clauses: 2=in-O
      not: parece retratar > parece retrata @one-verb-changes / se parece retratar @word-not-needed(se) / parece a retratar @word-not-needed(a)
    tendencies-and-appearances.5:
      say: S [ os=DEFINITE ] alunos=student:o_aluno+PLURAL | V tendem=tend>be+likely@tendency-with(tender_a) | M mais=more | Vb a=to:a sonhar_acordados=daydream:sonhar_acordado | L2 quando=when-link | S2 as=DEFINITE aulas=lesson+PLURAL | V2 são=be | C2 longas=long e=and monótonas=monotonous .
      also:
        - L2 S2 V2 C2 , S V (M Vb) / S V Vb M L2 S2 V2 C2
        - os alunos tendem mais a sonhar acordados quando as aulas são monótonas e longas.
        - S , L2 S2 V2 C2 , V M Vb
        - quando as aulas são monótonas e longas, os alunos tendem mais a sonhar acordados.
    partial-denial.1:
      say: S materiais=material+PLURAL caros=expensive | X não=not | V são=be | Xb necessariamente=necessarily@partial-denial-with(não_necessariamente) | C mais=more duráveis=durable | M [ do=than+PART ] que=than os=DEFINITE baratos=cheap .
      also: S X Xb V C M / X Xb S V C M
    partial-denial.2:
      say: X não=not@partial-denial-with(não_é_que) | V [ é=be ] | L2 que=that-clause | S2 [ eu=i ] | V2 seja=be+SUBJUNCTIVE | C2 cínica=cynical ; | S3 [ eu=i ] | X3 só=only>simply | V3 preciso=need | O3 de=of evidências=evidence+PLURAL confiáveis=credible .
      clauses: 2=C 3=main
      also: X V L2 S2 V2 C2 ; S3 V3 X3 O3
      not: seja > ser / serei / sendo @verb-form-after(não_é_que,SUBJUNCTIVE)
    partial-denial.3:
      say: S nem=not:nem@partial-denial-with(nem_tudo) tudo=everything | O2 [ o=DEFINITE ] que=RELATIVE | S2 uma=INDEFINITE empresa=company | V2 pode=can | V2b fazer=do | M2 legalmente=legally | V é=be | C ético=ethical .
      clauses: 2=in-S
      also: S O2 S2 (V2 M2) V2b V C
      not: nem tudo > nem todo @word-for-this-sense(tudo,todo) / tudo nem @word-before-word(nem,tudo) / nenhum tudo @partial-denial-with(nem_tudo)
    partial-denial.4:
      say: S [ nós=we ] | X não=not | V estamos=be:estar | C totalmente=entirely@partial-denial-with(não_totalmente) convencidos=convinced | L2 [ de=of ] que=that-clause | S2 as=DEFINITE vantagens=advantage+PLURAL | V2 superem=outweigh+SUBJUNCTIVE@subjunctive-for-unreal | O2 as=DEFINITE desvantagens=drawback+PLURAL .
      also: nós não estamos convencidos totalmente de que as vantagens superem as desvantagens.
    partial-denial.5:
      say: S os=DEFINITE especialistas=expert+PLURAL mais=more>most eruditos=knowledgeable | T nem=not:nem@partial-denial-with(nem_sempre) sempre=always | V são=be | C os=DEFINITE melhores=good+SUPERLATIVE professores=teacher+PLURAL .
      also:
        - T S V C
        - os mais eruditos especialistas nem sempre são os melhores professores.
        - nem sempre os mais eruditos especialistas são os melhores professores.
      not: nem sempre > sempre nem @word-before-word(nem,sempre) / nenhum sempre / sem sempre @partial-denial-with(nem_sempre)
    story.1:
      say: M apreensivo=apprehensive , | S Leo=leo | V pediu=ask-request+PAST | R a=to:a Sara=sara | O uma=INDEFINITE opinião=opinion franca=candid sobre=about o=DEFINITE primeiro=first capítulo=chapter do=of+DEFINITE seu=his:seu romance=novel .
    story.2:
      say: X não=not | V é=be | L2 que=that-clause | S2 o=DEFINITE capítulo=chapter | V2 seja=be+SUBJUNCTIVE | C2 ruim=bad , | L3 mas=but | S3 sua=your heroína=heroine | V3 tende=tend | V3b a=to:a ser=be | C3 terrivelmente=terribly sarcástica=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S isso=that:isso | X não=not | V é=be | Xb necessariamente=necessarily | C um=INDEFINITE defeito=flaw , | L2 já_que=because:já_que | S2 ela=she | X2 também=also | V2 salva=save | O2 vidas=life+PLURAL | T2 todos=all>every os=DEFINITE dias=day+PLURAL .
    story.4:
      say: S Sara=sara | V continuou=continue+PAST | Vb lendo=read+GERUND | L2 e=and | V2 descobriu=discover+PAST | L3 que=that-clause | S3 a=DEFINITE heroína=heroine | V3 tinha=have+IMPERFECT | O3 um=INDEFINITE marido=husband esquecido=forgetful , sempre=always com=with um=INDEFINITE violão=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X pensando_bem=on-reflection , | S ela=she | V parece=seem | Vb ser=be | C uma=INDEFINITE mulher=woman muito=very perspicaz=perceptive e=and de=of>with uma=INDEFINITE paciência=patience imensa=immense .
  questions:
    - O que Sara critica no início? | O sarcasmo da heroína. | O enredo lento. | As longas descrições.
    - Por que Sara muda de ideia? | Ela se reconhece na personagem. | Leo reescreve o capítulo. | Omar elogia o livro.

negotiating:
  title: Negociação
  patterns:
    setting-terms:
      name: Definir as condições de um acordo
      shape:
        - S V com_a_condição de que S V
        - S V , contanto que S V
      notes: provided-with(com_a_condição_de_que) provided-with(contanto_que) form-needed(SUBJUNCTIVE)
      forms:
        - você avisa → contanto que você avise
        - virou → com a condição de que virasse
    taking-precautions:
      name: Prevenir-se contra imprevistos
      shape:
        - S V para_o_caso de S V
        - S V ; senão , S V
      notes: in-case-with(para_o_caso_de) otherwise-with(senão) otherwise-with(caso_contrário)
      forms:
        - ele muda → para o caso de ele mudar
        - eles querem → caso eles queiram
  sentences:
    setting-terms.1:
      say: S [ nós=we ] | V assinaremos=sign+FUTURE | O o=DEFINITE contrato=contract | L2 com_a_condição=on-condition-that@provided-with(com_a_condição_de_que) de=of que=that-clause | S2 [ o_senhor=you:o_senhor+POLITE ] | V2 conserte=repair+SUBJUNCTIVE | O2 o=DEFINITE encanamento=plumbing .
      also: L2 S2 V2 O2 , S V O
      not: conserte > conserta / consertou / consertando @verb-form-after(com_a_condição_de_que,SUBJUNCTIVE)
    setting-terms.2:
      say: S [ eu=i ] | V troco=swap | O de=of turno=shift | M com=with você=you , | L2 contanto=provided-that@provided-with(contanto_que) que=that-clause | S2 [ você=you ] | V2 avise=warn+SUBJUNCTIVE>tell | O2 a=DEFINITE gerente=manager | T2 com_antecedência=beforehand .
      also:
        - L2 S2 V2 (O2 T2) , S V O M / S V O M , L2 S2 V2 T2 O2
        - S V M O , L2 S2 V2 (O2 T2)
      not: avise > avisa / avisar / avisará @verb-form-after(contanto_que,SUBJUNCTIVE)
    setting-terms.3:
      say: S [ os=DEFINITE ] visitantes=visitor+PLURAL | V podem=may-allowed entrar=enter | P no=in+DEFINITE laboratório=laboratory , | L2 desde_que=as-long-as>on-condition-that@provided-with(desde_que) | V2 cumpram=comply+SUBJUNCTIVE+they | O2 as=DEFINITE regras=rule+PLURAL de=of segurança=safety .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P / L2 S V2 O2 , V P
    setting-terms.4:
      say: S [ ela=she ] | V legou=bequeath+PAST | O sua=her:seu casa=house | R à=to:a+DEFINITE cidade=town | L2 com_a_condição=on-condition-that@provided-with(com_a_condição_de_que) de=of que=that-clause | V2 se=REFLEXIVE tornasse=become+PAST+SUBJUNCTIVE | C2 [ uma=INDEFINITE ] biblioteca=library .
      also: S V R O L2 V2 C2 / L2 V2 C2 , S V (O R) / V O R L2 S V2 C2
      not: tornasse > tornou / tornava / tornando @verb-form-after(com_a_condição_de_que,SUBJUNCTIVE)
    setting-terms.5:
      say: S o=DEFINITE banco=bank | V financiará=finance-verb+FUTURE | O o=DEFINITE projeto=project , | L2 contanto=provided-that@provided-with(contanto_que) que=that-clause | S2 um=INDEFINITE engenheiro=engineer experiente=experienced | O2 [ o=it:o+OBJECT ] | V2 supervisione=oversee+SUBJUNCTIVE .
      also:
        - L2 S2 O2 V2 , S V O
        - o banco financiará o projeto, contanto que um experiente engenheiro o supervisione.
        - contanto que um engenheiro experiente supervisione o projeto, o banco o financiará.
        - contanto que um experiente engenheiro o supervisione, o banco financiará o projeto.
    taking-precautions.1:
      say: V guarde=keep+IMPERATIVE | O [ uma=INDEFINITE ] cópia=copy do=of+DEFINITE acordo=agreement | L2 para_o_caso=in-case@in-case-with(para_o_caso_de) de=of | S2 o=DEFINITE empreiteiro=contractor | V2 mudar=change>change-mind de=of ideia=idea>change-mind .
      also: L2 S2 V2 , V O
      not: mudar > muda / mude / mudará @verb-form-after(para_o_caso_de,INFINITIVE)
    taking-precautions.2:
      say: S [ nós=we ] | V temos=must que=must+PART confirmar=confirm | O a=DEFINITE reserva=booking | T hoje=today ; | L2 senão=otherwise@otherwise-with(senão) , | V2 vamos=go+we>FUTURE+we perder=forfeit | O2 o=DEFINITE>our sinal=deposit .
      clauses: 2=main
      also: ((T S) V O / S V T O) ; L2 , V2 O2 / V O T ; L2 , S V2 O2
      not: senão > sem / nem / caso @otherwise-with(senão)
    taking-precautions.3:
      say: S [ eu=i ] | V trouxe=bring+PAST | O algumas=a-few amostras=sample+PLURAL , | L2 caso=in-case:caso@in-case-with(caso) | S2 os=DEFINITE clientes=client+PLURAL | V2 queiram=want+SUBJUNCTIVE | V2b comparar=compare | O2 [ as=DEFINITE ] cores=color+PLURAL .
      also: L2 S2 V2 V2b O2 , S V O
      not: queiram > querem / quiseram / querer @verb-form-after(caso,SUBJUNCTIVE)
    taking-precautions.4:
      say: P neste=at+this mercado=market | S [ você=you ] | V tem=must que=must+PART pechinchar=haggle ; | L2 senão=otherwise@otherwise-with(senão) , | V2 vai=go+you>FUTURE+you pagar=pay | O2 o_dobro=twice:o_dobro .
      clauses: 2=main
      also:
        - S V P ; L2 , V2 O2 / (P V) ; L2 , S V2 O2
        - S , P , V ; L2 , V2 O2
    taking-precautions.5:
      say: X [ por_favor=please ] , | V formulem=formulate+IMPERATIVE+PLURAL | O suas=your exigências=requirement+PLURAL | M claramente=clearly ; | L2 caso_contrário=otherwise:caso_contrário@otherwise-with(caso_contrário) , | V2 haverá=exist+FUTURE | O2@existing-thing-after-verb mal-entendidos=misunderstanding+PLURAL | T2 desde=since>from o=DEFINITE início=outset .
      clauses: 2=main
      also: (X , V (O M) / V (O M) , X / V , X , O M) ; L2 , (V2 (O2 T2) / T2 V2 O2)
    story.1:
      say: S Mia=mia | V queria=want+IMPERFECT | Vb alugar=rent-verb | O a=DEFINITE oficina=workshop vazia=empty do=of+DEFINITE Sr._Silva=mr-silva , | L2 mas=but | V2 temia=fear-verb+IMPERFECT | L3 que=that-clause | S3 o=DEFINITE preço=price | V3 fosse=be+PAST+SUBJUNCTIVE | C3 proibitivo=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S ela=she | V preparou=prepare+PAST | O um=INDEFINITE discurso=speech elaborado=elaborate | L2 para_o_caso=in-case de=of | V2 ter=must que=must+PART pechinchar=haggle | M2 com=with ele=he .
    story.3:
      say: S a_senhora=you:a_senhora+POLITE | V pode=may-allowed usá-la=use+it | M de_graça=for-free , | L2 com_a_condição=on-condition-that de=of que=that-clause | V2 tome=drink:tomar+SUBJUNCTIVE+you | O2 chá=tea | M2 comigo=with+i | T2 aos=on:a+DEFINITE domingos=sunday+PLURAL .
    story.4:
      say: S o_senhor=you:o_senhor+POLITE | V tem=must que=must+PART | O me=i+OBJECT | Vb deixar=let | Vc trazer=bring | Ob o=DEFINITE bolo=cake ; | L2 senão=otherwise , | X2 não=not | V2 posso=can+i aceitar=accept | O2 sua=your oferta=offer-noun .
      clauses: 2=main
    story.5:
      say: S o=DEFINITE chá=tea de=of domingo=sunday dos=of+DEFINITE dois=two>their | V se=REFLEXIVE tornou=become+PAST | C o=DEFINITE único=only-adj compromisso=appointment:o_compromisso | M2 para=for o_qual=RELATIVE | S2 Mia=mia | T2 nunca=never | V2 chegava=arrive+IMPERFECT>be | C2 atrasada=late .
      clauses: 2=in-C
  questions:
    - O que o Sr. Silva quer em troca? | Companhia aos domingos. | Ajuda no jardim. | Um pequeno aluguel.
    - De que Mia faz questão? | De levar o bolo. | De pintar as paredes. | De assinar um contrato.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Um acontecimento logo após o outro
      shape:
        - mal S V , S V
        - S mal tinha V+do quando S V
      notes: as-soon-as-with(mal) earlier-past-with(tinha)
      forms:
        - assim que entramos → mal entramos
        - mal abri → mal tinha aberto
    not-until-then:
      name: Enfatizar que algo só acontece mais tarde
      shape:
        - só depois de V é_que S V
        - S só V quando S V
      notes: only-after-with(só) single-out-with(é_que)
      forms: depois de pagar → só depois de pagar
  sentences:
    instant-succession.1:
      say: L2 mal=no-sooner@as-soon-as-with(mal) | V2 entramos=enter+PAST+we>climb+we | P2 na=in+DEFINITE canoa=canoe , | S [ ela=she>it ] | V começou=begin+PAST | Vb a=to:a afundar=sink-verb .
      also: S V Vb L2 V2 P2
      not: mal entramos > mau entramos @word-for-this-sense(mal,mau) / mal não entramos @word-not-needed(não) / mal entrarmos @tense-matches-time
    instant-succession.2:
      say: L2 mal=no-sooner@as-soon-as-with(mal) | S2 a=DEFINITE tempestade=storm | V2 chegou=reach+PAST | P2 à=to:a+DEFINITE cidade=town , | S as=DEFINITE luzes=light-lamp+PLURAL | V começaram=begin+PAST | Vb a=to:a piscar=flicker:piscar .
      also: S V Vb L2 S2 V2 P2 / (S2 L2 V2 / L2 V2 S2) P2 , S V Vb
      not: chegou > chegue / chegará / chegar @tense-matches-time
    instant-succession.3:
      say: S [ eu=i ] | X mal=hardly@as-soon-as-with(mal) | V tinha=PAST_PERFECT aberto=open+PARTICIPLE | O o=DEFINITE portão=gate | L2 quando=when-link | S2 um=INDEFINITE ganso=goose feroz=ferocious | O2 me=i+OBJECT | V2 atacou=attack+PAST .
      also:
        - X S V O L2 S2 O2 V2 / L2 S2 O2 V2 , S X V O
        - (X S) V O , S2 O2 V2 ~L2
        - eu mal tinha aberto o portão quando um feroz ganso me atacou.
      not: tinha aberto > tenho aberto @tense-matches-time / tinha abrido @form-of-word(abrir,aberto) / não tinha aberto @word-not-needed(não)
    instant-succession.4:
      say: L2 mal=no-sooner@as-soon-as-with(mal) | S2 [ eles=they ] | V2 compraram=buy+PAST | O2 as=DEFINITE ações=share-stock+PLURAL , | S o=DEFINITE preço=price | V despencou=plummet+PAST .
      also: S V L2 S2 V2 O2 / S2 L2 V2 O2 , S V
    instant-succession.5:
      say: S Tom=tom | X mal=barely@as-soon-as-with(mal) | V tinha=PAST_PERFECT colocado=put+PARTICIPLE | O o=DEFINITE peixe=fish | P na=on+DEFINITE mesa=table | L2 quando=when-link | S2 o=DEFINITE gato=cat | V2 deu_o_bote=pounce+PAST .
      also:
        - (X S) V (O P) L2 S2 V2 / L2 S2 V2 , S X V O P
        - (X S) V O P , S2 V2 ~L2
    not-until-then.1:
      say: L2 só=only@only-after-with(só_depois_de) depois=after de=of | V2 pagar=pay | X@particle-after-focus(é_que) [ é_que=FOCUS ] | S [ eu=i ] | V percebi=realize+PAST | M3 como=how | V3 tinha=PAST_PERFECT+i sido=be+PARTICIPLE | C3 ingênuo=naive .
      clauses: 2=T 3=O
      also:
        - L2 V2 X V M3 S V3 C3
        - eu só percebi como tinha sido ingênuo depois de pagar.
        - só percebi como eu tinha sido ingênuo depois de pagar.
        - eu percebi como tinha sido ingênuo só depois de pagar.
        - eu só percebi depois de pagar como tinha sido ingênuo.
        - só depois de eu pagar é que percebi como tinha sido ingênuo.
      not: de pagar > de paguei / de pagando @verb-form-after(depois_de,INFINITIVE) / pagar @fixed-pair(depois,de)
    not-until-then.2:
      say: L2 só=only>not@only-after-with(só_quando) quando=when-link>until | S2 a=DEFINITE neblina=fog | V2 se=REFLEXIVE dissipou=clear-disperse+PAST | X@particle-after-focus(é_que) [ é_que=FOCUS ] | S [ nós=we ] | V vimos=see+PAST | O a=DEFINITE silhueta=silhouette do=of+DEFINITE castelo=castle .
      clauses: 2=T
      also:
        - S V O L2 S2 V2 / L2 V2 S2 X S V O
        - nós só vimos a silhueta do castelo quando a neblina se dissipou.
        - nós só vimos a silhueta do castelo quando se dissipou a neblina.
      not: só quando > só até / não quando @only-after-with(só_quando) / sozinho quando @word-for-this-sense(só,sozinho)
    not-until-then.3:
      say: T só=only@only-after-with(só_depois_de) depois=after de=of uma=INDEFINITE longa=long investigação=investigation | X@particle-after-focus(é_que) [ é_que=FOCUS ] | S o=DEFINITE diretor=director | V admitiu=admit+PAST | Vb ter=PERFECT recebido=receive+PARTICIPLE>take | O propina=bribe .
      also:
        - S V Vb O T / S T X V Vb O
        - o diretor só admitiu ter recebido propina depois de uma longa investigação.
        - o diretor só admitiu ter recebido propina depois de uma investigação longa.
        - só depois de uma investigação longa é que o diretor admitiu ter recebido propina.
    not-until-then.4:
      say: S estas=this sementes=seed+PLURAL | X só=only@only-after-with(só_…_quando) | V vão=go>FUTURE germinar=sprout | L2 quando=when-link>until | S2 o=DEFINITE solo=soil | V2 estiver=be:estar+FUTURE+SUBJUNCTIVE | C2 quente=warm o_suficiente=enough .
      also: X L2 S2 V2 C2 S V / S V X L2 S2 V2 C2
      not: estiver > estará / estar / estava @subjunctive-for-future(quando)
    not-until-then.5:
      say: L2 só=only@only-after-with(só_quando) quando=when-link | V2 chegarem=reach+FUTURE+SUBJUNCTIVE+you-plural | P2 ao=to:a+DEFINITE cume=summit | X@particle-after-focus(é_que) [ é_que=FOCUS ] | S [ vocês=you-plural ] | V vão=go>FUTURE ver=see | O o=DEFINITE panorama=panorama inteiro=whole .
      clauses: 2=T
      also:
        - S V O L2 V2 P2 / L2 S V2 P2 X V O
        - vocês só vão ver o panorama inteiro quando chegarem ao cume.
    story.1:
      say: L2 mal=no-sooner | V2 chegou=reach+PAST+he | P2 à=to:a+DEFINITE ponte=bridge , | S Leo=leo | V viu=see+PAST | O uma=INDEFINITE mãozinha=hand+small | P no=in+DEFINITE rio=river .
    story.2:
      say: M instintivamente=instinctively , | V mergulhou=plunge+PAST+he | P na=in+DEFINITE água=water gelada=icy | L2 e=and | V2 lutou=fight+PAST | M2 ferozmente=fiercely | O2 contra=against a=DEFINITE correnteza=current-water .
      clauses: 2=main
    story.3:
      say: L2 só=only depois=after de=of | V2 nadar=swim | P2 de_volta=back | X@particle-after-focus(é_que) é_que=FOCUS | S ele=he | V notou=notice+PAST | L3 que=that-clause | V3 tinha=PAST_PERFECT+he resgatado=rescue+PARTICIPLE | O3 uma=INDEFINITE boneca=doll grande=large .
      clauses: 2=T 3=O
    story.4:
      say: S a=DEFINITE situação=situation | V parecia=seem+IMPERFECT | C ridícula=ludicrous , | L2 até=until que=LINKER | S2 a=DEFINITE filhinha=daughter+small de=of Sara=sara | V2 veio=come+PAST correndo=run+GERUND | P2 na_direção=toward:na_direção_de dele=of+he , | M2 aos_prantos=tear:aos_prantos .
    story.5:
      say: S ela=she | V procurou=search+PAST | O essa=that:esse boneca=doll | T o=DEFINITE dia=day todo=all , | L2 então=so:então | T2 agora=now | S2 você=you | V2 é=be | C2 o=DEFINITE herói=hero-brave dela=her .
      clauses: 2=main
  questions:
    - O que Leo tirou do rio? | Uma boneca. | Uma criança. | Um cachorro.
    - Quem ficou mais feliz com o resgate? | A filha de Sara. | A irmã mais nova de Tom. | A chefe de Mia.

likeness:
  title: Semelhanças
  patterns:
    imagined-likeness:
      name: Comparar com algo imaginado
      shape: S V como_se S V+sse
      notes: as-if-with(como_se) past-form-for-unreal verb-form-after(como_se,SUBJUNCTIVE)
      forms:
        - são → como se fossem
        - sabe → como se soubesse
        - disse → como se tivesse dito
    drawing-a-parallel:
      name: Traçar um paralelo
      shape:
        - assim como S V , S V
        - S V , assim como S V
      notes: just-as-with(assim_como) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ ele=he ] | V fala=speak>talk | R com=with os=DEFINITE>his colegas=colleague+PLURAL | L2 como_se=as-if@as-if-with(como_se) | V2 fossem=be+PAST+SUBJUNCTIVE+they | C2 [ seus=his:seu ] subordinados=subordinate+PLURAL .
      also:
        - ele fala com os colegas como se fossem subordinados seus.
        - ele fala com os seus colegas como se fossem subordinados.
        - L2 V2 C2 , S V R
      not: fossem > são / sejam / seriam @form-of-word(ser,fossem)
    imagined-likeness.2:
      say: S [ ela=she ] | V sorriu=smile+PAST | M com_presunção=smugly , | L2 como_se=as-if@as-if-with(como_se) | V2 soubesse=know+PAST+SUBJUNCTIVE+she | O2 a=DEFINITE resposta=answer-noun | T2 desde=since>from o=DEFINITE começo=beginning .
      also:
        - (S V M / M , S V) , L2 (T2 V2 O2 / V2 (O2 T2))
        - L2 V2 (O2 T2) , S V M
      not: soubesse > sabia / soube / saberia @verb-form-after(como_se,SUBJUNCTIVE)
    imagined-likeness.3:
      say: M por_que=why | S [ você=you ] | V está=be:estar>PROGRESSIVE | O me=i+OBJECT | Vb olhando=look+GERUND | L2 como_se=as-if@as-if-with(como_se) | S2 eu=i | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE dito=say+PARTICIPLE | O2 algo=something indelicado=insensitive ?
      also: M S O V Vb L2 S2 V2 O2
    imagined-likeness.4:
      say: S a=DEFINITE velha=old máquina_de_lavar=washing-machine | V ronca=rumble | L2 como_se=as-if@as-if-with(como_se) | S2 um=INDEFINITE trem=train | V2 estivesse=be:estar+PAST+SUBJUNCTIVE passando=pass+GERUND | P2 pela=through:por+DEFINITE cozinha=kitchen .
      also:
        - S V L2 V2 S2 P2
        - a máquina de lavar velha ronca como se um trem estivesse passando pela cozinha.
        - S V L2 V2 P2 S2 / L2 S2 V2 P2 , S V
        - a máquina de lavar velha ronca como se estivesse passando um trem pela cozinha.
      not: estivesse > está / estava / estaria @verb-form-after(como_se,SUBJUNCTIVE)
    imagined-likeness.5:
      say: S [ nós=we ] | V usamos=use | O [ a=DEFINITE ] água=water | L2 como_se=as-if@as-if-with(como_se) | S2 os=DEFINITE recursos=resource+PLURAL do=of+DEFINITE [ nosso=our ] planeta=planet | V2 fossem=be+PAST+SUBJUNCTIVE | C2 ilimitados=limitless .
      also:
        - S V O L2 V2 C2 S2
        - L2 S2 V2 C2 , S V O
    drawing-a-parallel.1:
      say: L2 [ assim=thus>just-as ] como=as>just-as@just-as-with(assim_como) | S2 um=INDEFINITE corredor=runner | V2 precisa=need | O2 de=of resistência=stamina , | S um=INDEFINITE escritor=writer | V precisa=need | O de=of paciência=patience .
      also:
        - S V O , L2 S2 V2 O2
        - como um corredor precisa de resistência, assim um escritor precisa de paciência.
        - S V O , L2 S2 , O2 ~V2
      not: assim como > assim que @word-for-this-sense(assim_como,assim_que) / como assim @word-before-word(assim,como) / tão como @just-as-with(assim_como)
    drawing-a-parallel.2:
      say: L2 [ assim=thus>just-as ] como=as>just-as@just-as-with(assim_como) | S2 uma=INDEFINITE canção=song | V2 pode=can evocar=evoke | O2 lembranças=memory-recollection+PLURAL , | S um=INDEFINITE cheiro=smell-noun familiar=familiar | X também=also>thus | V pode=can .
      also:
        - um cheiro familiar também pode evocar lembranças, assim como uma canção.
        - um cheiro familiar também pode evocar lembranças, assim como uma canção pode.
        - um cheiro familiar pode evocar lembranças, assim como uma canção também pode.
        - assim como uma canção, um cheiro familiar também pode evocar lembranças.
        - L2 S2 V2 O2 , (S V X / X S V)
        - assim como uma canção, um cheiro familiar pode evocar lembranças.
        - um cheiro familiar pode evocar lembranças, assim como uma canção.
      notes: repeat-left-out
    drawing-a-parallel.3:
      say: L2 [ assim=thus>just-as ] como=as>just-as@just-as-with(assim_como) | S2 [ os=DEFINITE ] parasitas=parasite+PLURAL | V2 enfraquecem=weaken | O2 uma=INDEFINITE árvore=tree , | S a=DEFINITE falsidade=deceit | V enfraquece=weaken | O uma=INDEFINITE amizade=friendship .
      also:
        - S V O , L2 S2 V2 O2
        - como os parasitas enfraquecem uma árvore, assim a falsidade enfraquece uma amizade.
      not: enfraquecem > enfraqueçam / enfraquecessem / enfraquecendo @verb-form-after(assim_como,INDICATIVE)
    drawing-a-parallel.4:
      say: L2 [ assim=thus>just-as ] como=as>just-as@just-as-with(assim_como) | S2 [ eu=i ] | V2 aprendi=learn+PAST | M2 com=with>from@verb-takes-preposition(aprender,com) minha=my antecessora=predecessor+FEMININE , | S o_senhor=you:o_senhor+POLITE | V vai=go>FUTURE aprender=learn | M comigo=with+i .
      also:
        - S V M , L2 S2 V2 M2
        - como eu aprendi com minha antecessora, assim o senhor vai aprender comigo.
    drawing-a-parallel.5:
      say: S [ as=DEFINITE ] crianças=child+PLURAL | V dependem=rely | O dos=of+DEFINITE pais=parent+PLURAL | M para=for ter=have segurança=reassurance , | L2 [ assim=thus>just-as ] como=as>just-as@just-as-with(assim_como) | S2 [ as=DEFINITE ] plantas=plant+PLURAL | V2 dependem=rely | O2 da=of+DEFINITE luz=light .
      also:
        - L2 S2 V2 O2 , S V O M / M , S V O , L2 S2 V2 O2
        - S , M , V O , L2 S2 V2 O2
        - S V O M , L2 S2 , O2 ~V2
      not: assim como > assim que @word-for-this-sense(assim_como,assim_que) / como se @word-for-this-sense(assim_como,como_se) / tão como @just-as-with(assim_como)
    story.1:
      say: S a=DEFINITE nova=new aprendiz=apprentice de=of Tom=tom | V encarava=stare:encarar+IMPERFECT | O o=DEFINITE>her molho=sauce queimado=burn+PARTICIPLE | L2 como_se=as-if | S2 o=DEFINITE mundo=world | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE acabado=end-verb:acabar+PARTICIPLE .
    story.2:
      say: L2 assim=thus>just-as como=as>just-as | S2 uma=INDEFINITE criança=child | V2 aprende=learn | V2b a=to:a andar=walk | M2 caindo=fall+GERUND , | S um=INDEFINITE cozinheiro=cook-noun | V aprende=learn | M com=with>through os=DEFINITE erros=mistake+PLURAL .
    story.3:
      say: S ele=he | V pegou=take+PAST>take-out | O uma=INDEFINITE frigideira=frying-pan completamente=completely preta=black , | V2@infinitive-first segurando-a=hold+GERUND+it | L3 como_se=as-if | V3 fosse=be+PAST+SUBJUNCTIVE | C3 uma=INDEFINITE joia=gem preciosa=precious .
      clauses: 3=under-2
    story.4:
      say: V queimei=burn+PAST+i | O esta=this aqui=here | T no=on+DEFINITE meu=my primeiro=first dia=day como=as cozinheiro=cook-noun , | L2 e=and | S2 os=DEFINITE bombeiros=firefighter+PLURAL | V2 tiveram=must+PAST que=must+PART vir=come | T2 duas_vezes=twice .
      clauses: 2=main
    story.5:
      say: S ela=she | V riu=laugh+PAST | L2 e=and | V2 começou=begin+PAST | T2 de_novo=again , | L3 e=and | T3 agora=now | V3 há=exist | O3@existing-thing-after-verb duas=two frigideiras=frying-pan+PLURAL pretas=black | C3 penduradas=hang+PARTICIPLE | P3 sobre=over o=DEFINITE fogão=stove .
      clauses: 2=main 3=main
  questions:
    - Por que a aprendiz estava chateada? | Ela tinha queimado um molho. | Ela tinha quebrado um prato. | Tom tinha gritado com ela.
    - Quem tinha estragado a frigideira velha? | Tom. | Omar. | Nina.

degrees:
  title: Gradações
  patterns:
    even-less-likely:
      name: Descartar algo ainda menos provável
      shape:
        - S não V O , muito menos O
        - S mal V O , que_dirá V O
      notes: let-alone-with(muito_menos) let-alone-with(que_dirá) repeat-left-out
    correcting-an-impression:
      name: Corrigir uma impressão errada
      shape:
        - longe de V , S V
        - S não V tanto … quanto …
      notes: far-from-with(longe_de) not-so-much-with(não_tanto) verb-form-after(longe_de,INFINITIVE)
      forms: não é hostil → longe de ser hostil
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X mal=barely | V sabe=know>can | Vb cozinhar=cook>boil | O um=INDEFINITE ovo=egg , | L2 que_dirá=let-alone:que_dirá@let-alone-with(que_dirá) | V2 preparar=prepare | O2 um=INDEFINITE jantar=dinner elaborado=elaborate .
      also:
        - Omar mal sabe cozinhar um ovo, que dirá preparar um elaborado jantar.
        - Omar mal sabe preparar um ovo, que dirá cozinhar um jantar elaborado.
        - Omar mal sabe cozinhar um ovo, que dirá um jantar elaborado.
        - Omar mal sabe preparar um ovo, que dirá um jantar elaborado.
      not: preparar > preparando / preparado / prepare @verb-form-after(sabe,INFINITIVE)
    even-less-likely.2:
      say: S [ eu=i ] | X não=not | V tenho=have | O tempo=time | L2 [ nem=even:nem ] para=so-that:para | V2 ler=read | O2 a=DEFINITE sinopse=synopsis , | O2b muito=much>let-alone menos=less>let-alone@let-alone-with(muito_menos) o=DEFINITE roteiro=screenplay inteiro=whole .
      also:
        - eu não tenho tempo para ler nem a sinopse, muito menos o roteiro inteiro.
        - eu não tenho nem tempo para ler a sinopse, muito menos o roteiro inteiro.
      not: muito menos > menos muito @word-before-word(muito,menos) / muito pouco / tão menos @fixed-expression(muito_menos)
    even-less-likely.3:
      say: S [ nós=we ] | X não=not | V podemos=can bancar=afford | O [ nem=even:nem ] um=INDEFINITE apartamento=apartment no=in+DEFINITE subúrbio=suburb>suburban , | Ob muito=much>let-alone menos=less>let-alone@let-alone-with(muito_menos) uma=INDEFINITE casa=house na=on+DEFINITE orla=waterfront .
      also: nós não podemos nem bancar um apartamento no subúrbio, muito menos uma casa na orla.
      not: muito menos > muita menos @word-never-changes(muito) / muito pouco / muito menor @fixed-expression(muito_menos)
    even-less-likely.4:
      say: S nem=not:nem [ mesmo=even:mesmo ] um=INDEFINITE profissional=professional-noun | V conseguiria=can:conseguir+CONDITIONAL trabalhar=work | M com=with tanta=such:tanto precisão=precision , | L2 que_dirá=let-alone:que_dirá@let-alone-with(que_dirá) | S2 um=INDEFINITE amador=amateur .
    even-less-likely.5:
      say: S [ ele=he ] | T nunca=never | V demonstrou=show:demonstrar+PAST | O [ nenhum=none>any ] remorso=remorse , | L2 muito=much>let-alone menos=less>let-alone@let-alone-with(muito_menos) | V2 pediu=apologize+PAST desculpas=apologize+PART | M2 pelo=for:por+DEFINITE [ seu=his:seu ] comportamento=behavior imperdoável=inexcusable .
      clauses: 2=main
      also:
        - ele nunca demonstrou remorso nenhum, muito menos pediu desculpas pelo seu comportamento imperdoável.
        - ele nunca demonstrou nenhum remorso, muito menos pediu desculpas pelo seu imperdoável comportamento.
        - ele nunca demonstrou nenhum remorso pelo seu comportamento imperdoável, muito menos pediu desculpas.
        - ele nunca demonstrou nenhum remorso pelo seu imperdoável comportamento, muito menos pediu desculpas.
        - ele nunca demonstrou remorso nenhum, muito menos pediu desculpas pelo seu imperdoável comportamento.
    correcting-an-impression.1:
      say: L2 longe=far>far-from@far-from-with(longe_de) de=of | V2 serem=be+INFINITIVE+PLURAL | C2 hostis=hostile , | S os=DEFINITE moradores=resident+PLURAL>villager | O nos=we+OBJECT | V convidaram=invite+PAST | L3 para=so-that:para | V3 compartilhar=share | O3 sua=their:seu refeição=meal .
      also: S , L2 V2 C2 , O V L3 V3 O3 / S O V L3 V3 O3 , L2 V2 C2
      not: serem > eram / sendo / fossem @verb-form-after(longe_de,INFINITIVE)
    correcting-an-impression.2:
      say: S o=DEFINITE valor=value deste=of+this anel=ring | X não=not | V é=be | C tanto=so-degree:tanto@not-so-much-with(não_tanto_…_quanto) financeiro=financial | Cb quanto=as:quanto sentimental=sentimental .
      also: S V X C Cb
      not: quanto > que / de / quando @fixed-pair(tanto,quanto)
    correcting-an-impression.3:
      say: L2 longe=far>far-from@far-from-with(longe_de) de=of | V2 poupar=save-economize | O2 tempo=time , | S esses=this:esse procedimentos=procedure+PLURAL burocráticos=bureaucratic | V complicam=complicate | M enormemente=enormously | O [ o=DEFINITE ] nosso=our trabalho=work-noun .
      also: L2 V2 O2 , S V O M / S , L2 V2 O2 , V (M O) / S V (M O) , L2 V2 O2
      not: de poupar > de poupando / de poupam @verb-form-after(longe_de,INFINITIVE) / poupar @word-needed(de)
    correcting-an-impression.4:
      say: S o=DEFINITE sucesso=success dela=her | X não=not | V vem=come | P tanto=so-degree:tanto@not-so-much-with(não_tanto_…_quanto) da=from+DEFINITE sorte=luck | Pb quanto=as:quanto do=from+DEFINITE trabalho=work-noun consciencioso=conscientious .
      also: S V X P Pb
    correcting-an-impression.5:
      say: L2 longe=far>far-from@far-from-with(longe_de) de=of | V2 ser=be | C2 superficial=superficial , | S [ o=DEFINITE ] seu=your livro=book | V levanta=raise-question | O questões=question:a_questão+PLURAL profundas=profound sobre=about [ a=DEFINITE ] injustiça=injustice .
      also:
        - S , L2 V2 C2 , V O / S V O , L2 V2 C2
        - longe de ser superficial, o seu livro levanta profundas questões sobre a injustiça.
    story.1:
      say: T antes=before da=of+DEFINITE sua=her:seu primeira=first palestra=lecture pública=public , | S Nina=nina | X não=not | V conseguia=can:conseguir+IMPERFECT relaxar=relax , | L2 muito=much>let-alone menos=less>let-alone | V2 dormir=sleep .
    story.2:
      say: X não=not | V tenho=have+i>be+i | O tanto=so-degree:tanto medo=fear>afraid | M de=of falar=speak | Mb quanto=as:quanto das=of+DEFINITE perguntas=question+PLURAL daquele=of+that professor=professor excêntrico=eccentric .
    story.3:
      say: X@comment-first para=to desespero=dismay dela=her , | S o=DEFINITE professor=professor | V franziu_a_testa=frown+PAST | T durante=during>throughout toda=all>throughout a=DEFINITE palestra=lecture | L2 e=and | T2 depois=then:depois | V2 levantou=raise+PAST | O2 a=DEFINITE>his mão=hand .
      clauses: 2=main
    story.4:
      say: L2 longe=far>far-from de=of | V2 criticar=criticize | O2 a=DEFINITE>her pesquisa=research , | S ele=he | O a=it:o+OBJECT | V chamou=call-name+PAST | C de=of perspicaz=insightful | L3 e=and | V3 se=REFLEXIVE ofereceu=offer+PAST | V3b para=to colaborar=collaborate .
      clauses: 3=main
    story.5:
      say: S ele=he | X só=only | V franzia_a_testa=frown+IMPERFECT | L2 porque=because | V2 tinha=PAST_PERFECT+he deixado=leave-behind+PARTICIPLE | O2 os=DEFINITE>his óculos=glasses | P2 no=on+DEFINITE trem=train .
  questions:
    - O que o professor se ofereceu para fazer? | Trabalhar com Nina. | Publicar a palestra dela. | Corrigir os erros dela.
    - Por que o professor franzia a testa? | Ele estava sem os óculos. | Ele não ouvia bem. | Ele estava com dor de cabeça.
