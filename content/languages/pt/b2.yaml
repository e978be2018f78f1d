imagining:
  title: Imaginação
  patterns:
    unreal-condition:
      name: Imaginar uma situação diferente
      shape:
        - se S V+sse , S V+ria
        - S V+ria se S V+sse
      notes: unreal-condition-with(se) subjunctive-for-unreal unreal-result-with(-ria)
      forms:
        - ter → se eu tivesse
        - ser → se eu fosse
        - aprender → eu aprenderia
        - fazer → eu faria
    making-wishes:
      name: Expressar um desejo
      shape:
        - S queria V
        - S queria que S V+sse
      notes: wish-with(queria) subjunctive-for-unreal
      forms:
        - eu tenho → eu queria ter
        - você pode → eu queria que você pudesse
  sentences:
    unreal-condition.1:
      say: L2 se=if@unreal-condition-with(se) | S2 [ eu=i ] | V2 tivesse=have+PAST+SUBJUNCTIVE | O2 mais=more tempo=time , | V aprenderia=learn+CONDITIONAL+i@unreal-result-with(aprenderia) | O outra=other língua=language .
      also:
        - S2 V O L2 V2 O2 / V O L2 S2 V2 O2 / L2 V2 O2 , S2 V O
        - S2 , L2 V2 O2 , V O
      not: tivesse > teria / tenha / ter @form-of-word(ter,tivesse)
    unreal-condition.2:
      say: O o_que=what | S [ você=you ] | V faria=do+CONDITIONAL@unreal-result-with(faria) | L2 se=if | V2 fosse=be+PAST+SUBJUNCTIVE+you@subjunctive-for-unreal | C2 milionário=millionaire ?
      also: L2 V2 C2 , (O S V / S V O) / L2 S V2 C2 , (O V) / S V O L2 V2 C2 / O V L2 S V2 C2
      not: fosse > seria / seja / ser @form-of-word(ser,fosse)
    unreal-condition.3:
      say: L2 se=if | S2 nossos=our salários=salary+PLURAL | V2 fossem=be+PAST+SUBJUNCTIVE@subjunctive-for-unreal | C2 mais=more altos=high , | S [ nós=we ] | V compraríamos=buy+CONDITIONAL@unreal-result-with(compraríamos) | O um=INDEFINITE apartamento=apartment maior=big+COMPARATIVE .
      also: S V O L2 S2 V2 C2
      not: compraríamos > comprássemos / compraremos / compremos @form-needed(CONDITIONAL)
    unreal-condition.4:
      say: S [ os=DEFINITE ] ciclistas=cyclist+PLURAL | V se=REFLEXIVE sentiriam=feel+CONDITIONAL@unreal-result-with(sentiriam) | C mais=more seguros=safe | L2 se=if | S2 este=this túnel=tunnel | V2 tivesse=have+PAST+SUBJUNCTIVE@subjunctive-for-unreal | O2 [ uma=INDEFINITE ] iluminação=lighting melhor=good+COMPARATIVE .
      also:
        - L2 S2 V2 O2 , S V C
        - os ciclistas se sentiriam mais seguros se este túnel tivesse uma melhor iluminação.
        - se este túnel tivesse uma melhor iluminação, os ciclistas se sentiriam mais seguros.
        - S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 se=if | S2 as=DEFINITE abelhas=bee+PLURAL | V2 desaparecessem=disappear+PAST+SUBJUNCTIVE@subjunctive-for-unreal , | S muitas=many espécies=species+PLURAL de=of plantas=plant+PLURAL | X não=not | V sobreviveriam=survive+CONDITIONAL@unreal-result-with(sobreviveriam) .
      also: S X V L2 (S2 V2) / L2 V2 S2 , S X V
    making-wishes.1:
      say: S [ eu=i ] | V queria=want+IMPERFECT>wish@wish-with(queria) | Vb ter=have | O mais=more energia=energy | T de=in:de manhã=morning .
      also:
        - T , S V Vb O
        - S , T , V Vb O / S V Vb , T , O
      not: ter > tenho / tinha / teria @verb-form-after(queria,INFINITIVE)
    making-wishes.2:
      say: S [ eu=i ] | V queria=want+IMPERFECT>wish@wish-with(queria_que) | L2 que=that-clause | S2 minha=my colega_de_quarto=roommate | X2 não=not | V2 roncasse=snore+PAST+SUBJUNCTIVE | M2 tão=so-degree alto=loudly .
      clauses: 2=O
      not: roncasse > ronca / roncava / roncaria @verb-form-after(queria_que,SUBJUNCTIVE)
    making-wishes.3:
      say: S Sara=sara | V gostaria=like+CONDITIONAL>wish@wish-with(gostaria_que) | L2 que=that-clause | S2 seu=her:seu horário=schedule | P2@place-after-subject no=at+DEFINITE hospital=hospital | V2 fosse=be+PAST+SUBJUNCTIVE | C2 mais=more flexível=flexible .
      clauses: 2=O
      also: S V L2 (S2 V2 C2 P2 / P2 S2 V2 C2)
      not: fosse > é / era / seria @verb-form-after(gostaria_que,SUBJUNCTIVE)
    making-wishes.4:
      say: S [ nós=we ] | V queríamos=want+IMPERFECT>wish@wish-with(queríamos_que) | L2 que=that-clause | S2 [ você=you ] | V2 pudesse=can+PAST+SUBJUNCTIVE@subjunctive-for-unreal ver=see | O2 este=this arco-íris=rainbow | M2 conosco=with+we .
      clauses: 2=O
      also: S V L2 S2 V2 M2 O2
    making-wishes.5:
      say: S [ a_senhora=you:a_senhora+POLITE ] | T às_vezes=sometimes>ever | V tem=have>wish vontade=desire:a_vontade>wish@wish-with(ter_vontade_de) | Vb de=of morar=live | P em=in um=INDEFINITE subúrbio=suburb tranquilo=tranquil>quiet ?
      also:
        - T S V Vb P / S V (T Vb-P)
        - a senhora às vezes tem vontade de morar em um tranquilo subúrbio?
        - a senhora tem às vezes vontade de morar em um subúrbio tranquilo?
    story.1:
      say: M cansado=tired e=and desanimado=gloomy , | S Tom=tom | V descasca=peel | O batatas=potato+PLURAL | P na=in+DEFINITE sua=his:seu cozinha=kitchen quente=hot .
    story.2:
      say: S eu=i | V queria=want+IMPERFECT>wish | Vb ter=have | O um=INDEFINITE iate=yacht | M em_vez_de=instead-of um=INDEFINITE restaurante=restaurant .
    story.3:
      say: L2 se=if | S2 você=you | V2 tivesse=have+PAST+SUBJUNCTIVE | O2 um=INDEFINITE iate=yacht , | O o_que=what | V faria=do+CONDITIONAL+you | T o=DEFINITE dia=day todo=all ?
    story.4:
      say: S eu=i | V navegaria=sail+CONDITIONAL | P até=until>to uma=INDEFINITE ilha=island | L2 e=and | V2 faria=make+CONDITIONAL>cook | O2 ensopado=stew de=of peixe=fish | R2 para=for os=DEFINITE moradores=resident+PLURAL>villager .
      clauses: 2=main
    story.5:
      say: X parabéns=congratulations , | S você=you | V acabou=finish:acabar+PAST>just | Vb de=of abrir=open | O outro=other restaurante=restaurant !
  questions:
    - O que Tom faz enquanto sonha? | Descasca batatas. | Lava a louça. | Assa pão.
    - O que Tom faria na ilha? | Cozinharia para as pessoas. | Dormiria na praia. | Construiria uma casa.

regrets:
  title: Arrependimentos
  patterns:
    unreal-past:
      name: Imaginar um passado diferente
      shape:
        - se S tivesse V+do , S teria V+do
        - S teria V+do se S tivesse V+do
      notes: unreal-past-with(se_tivesse) verb-form-after(ter,PARTICIPLE)
      forms:
        - sair → se eu tivesse saído
        - chegar → eu teria chegado
    past-mistakes:
      name: O que deveria ter sido feito
      shape:
        - S deveria ter V+do O
        - S não deveria ter V+do O
      notes: should-have-with(deveria_ter) verb-form-after(ter,PARTICIPLE)
      forms:
        - ler → deveria ter lido
        - consultar → deveria ter consultado
  sentences:
    unreal-past.1:
      say: L2 se=if | S2 [ eu=i ] | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(tivesse_saído) saído=leave+PARTICIPLE | T2 mais=more cedo=early , | V teria=PERFECT+CONDITIONAL pegado=catch-transport+PARTICIPLE | O o=DEFINITE trem=train .
      also:
        - S2 V O L2 V2 T2 / V O L2 S2 V2 T2 / L2 V2 T2 , S2 V O
        - S2 , L2 V2 T2 , V O
      not: tivesse saído > teria saído @subjunctive-for-unreal / tivesse sair @verb-form-after(tivesse,PARTICIPLE) / fosse saído @auxiliary-forms-tense(ter,PAST_PERFECT)
    unreal-past.2:
      say: L2 se=if | S2 [ você=you ] | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(tivesse_seguido) seguido=follow+PARTICIPLE | O2 a=DEFINITE receita=recipe , | S as=DEFINITE panquecas=pancake+PLURAL | X não=not | V teriam=PERFECT+CONDITIONAL queimado=burn-intransitive+PARTICIPLE .
      also: S X V L2 S2 V2 O2
      not: teriam queimado > teriam queimadas @word-never-changes(queimado) / tivessem queimado @form-needed(CONDITIONAL) / teria queimado @verb-agrees
    unreal-past.3:
      say: S [ nós=we ] | V teríamos=PERFECT+CONDITIONAL chegado=arrive+PARTICIPLE | T antes=earlier>soon | L2 se=if | V2 tivéssemos=PAST_PERFECT+SUBJUNCTIVE+we@unreal-past-with(tivéssemos_escolhido) escolhido=choose+PARTICIPLE | O2 outro=other trajeto=route .
      also: L2 V2 O2 , S V T / L2 S V2 O2 , V T / V T L2 S V2 O2
    unreal-past.4:
      say: L2 se=if | S2 o=DEFINITE helicóptero=helicopter | X2 não=not | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(tivesse_vindo) vindo=come+PARTICIPLE , | S os=DEFINITE marinheiros=sailor+PLURAL | V teriam=PERFECT+CONDITIONAL se=REFLEXIVE afogado=drown+PARTICIPLE .
      also:
        - S V L2 S2 X2 V2 / L2 X2 V2 S2 , S V
        - se o helicóptero não tivesse vindo, os marinheiros se teriam afogado.
        - os marinheiros se teriam afogado se o helicóptero não tivesse vindo.
      not: tivesse vindo > teria vindo @subjunctive-for-unreal / tivesse veio / tivesse vir @verb-form-after(tivesse,PARTICIPLE)
    unreal-past.5:
      say: S [ ela=she ] | V teria=PERFECT+CONDITIONAL pedido=resign+PARTICIPLE demissão=resign+PART | L2 se=if | S2 o=DEFINITE>her empregador=employer | V2 tivesse=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(tivesse_pago) pago=pay+PARTICIPLE | M2 mais=more ?
      also: L2 S2 V2 M2 , S V
    past-mistakes.1:
      say: S [ eu=i ] | V deveria=should+CONDITIONAL@should-have-with(deveria_ter) ter=PERFECT lido=read+PARTICIPLE | O o=DEFINITE contrato=contract | M com=with mais=more atenção=attention>carefully .
      also: S V M O
      not: ter lido > ter ler @verb-form-after(ter,PARTICIPLE) / lido @word-needed(ter) / tenho lido @one-verb-changes
    past-mistakes.2:
      say: S [ o_senhor=you:o_senhor+POLITE ] | V deveria=should+CONDITIONAL@should-have-with(deveria_ter) ter=PERFECT consultado=consult+PARTICIPLE | O um=INDEFINITE médico=doctor | L2 antes=before de=of | V2 tomar=take-medicine | O2 este=this medicamento=medication .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
    past-mistakes.3:
      say: S [ nós=we ] | X não=not | V deveríamos=should+CONDITIONAL@should-have-with(deveríamos_ter) ter=PERFECT gastado=spend+PARTICIPLE | O todas=all as=DEFINITE [ nossas=our ] economias=savings | M em=on móveis=furniture .
      also:
        - S X V M O
        - nós não deveríamos ter gastado as nossas economias todas em móveis.
      not: ter gastado > ter gastadas @word-never-changes(gastado) / temos gastado @one-verb-changes / gastado @word-needed(ter)
    past-mistakes.4:
      say: S o=DEFINITE fabricante=manufacturer | V deveria=should+CONDITIONAL@should-have-with(deveria_ter) ter=PERFECT avisado=warn+PARTICIPLE | O os=DEFINITE clientes=customer+PLURAL | M sobre=about [ os=DEFINITE ] cabos=cable+PLURAL defeituosos=faulty .
      also: S V M O
    past-mistakes.5:
      say: X@question-particle-first(será_que) [ será_que=QUESTION ] | S [ eu=i ] | V deveria=should+CONDITIONAL@should-have-with(deveria_ter) ter=PERFECT reagido=respond+PARTICIPLE | M com=with mais=more calma=calmly+PART | O à=to:a+DEFINITE crítica=criticism dela=her ?
      also: X S V O M
      not: ter reagido > ter reagi / ter reagindo @verb-form-after(ter,PARTICIPLE) / tinha reagido @one-verb-changes
    story.1:
      say: S o=DEFINITE Sr._Silva=mr-silva | V volta=return | P de=from uma=INDEFINITE longa=long viagem=trip | L2 e=and | V2 encontra=find | O2 o=DEFINITE>his jardim=garden | C2 cheio=full de=of ervas_daninhas=weed+PLURAL .
      clauses: 2=main
    story.2:
      say: X desculpe=sorry , | S eu=i | Xb não=not | V deveria=should+CONDITIONAL ter=PERFECT descuidado=neglect+PARTICIPLE | O do=of+DEFINITE seu=your jardim=garden .
    story.3:
      say: T então=then | S eles=they | V descobrem=discover | O uma=INDEFINITE abóbora=pumpkin enorme=enormous | P atrás=behind da=of+DEFINITE cerca_viva=hedge .
    story.4:
      say: L2 se=if | S2 eu=i | V2 estivesse=be:estar+PAST+SUBJUNCTIVE | P2 aqui=here , | V teria=PERFECT+CONDITIONAL+i arrancado=remove:arrancar+PARTICIPLE | O esta=this planta=plant | M junto=together com=with as=DEFINITE ervas_daninhas=weed+PLURAL .
    story.5:
      say: S a=DEFINITE abóbora=pumpkin | V ganha=win | O um=INDEFINITE prêmio=prize , | L2 e=and | T2 agora=now | S2 Omar=omar , | M2 todo=all orgulhoso=proud>proudly , | V2 se=REFLEXIVE>self diz=say>call-name | C2 jardineiro=gardener .
      clauses: 2=main
  questions:
    - Onde a abóbora está crescendo? | Atrás da cerca viva. | Ao lado do portão. | Embaixo de um banco.
    - Por que o pé de abóbora sobreviveu? | Omar descuidou do jardim. | Omar o regou todos os dias. | O Sr. Silva o cobriu.

getting-things-done:
  title: Resolvendo as coisas
  patterns:
    having-things-done:
      name: Mandar fazer algo
      shape: S manda V O
      notes: have-done-with(mandar) verb-form-after(mandar,INFINITIVE)
      forms:
        - consertei → mandei consertar
        - vamos pintar → vamos mandar pintar
    making-and-letting:
      name: Fazer ou deixar alguém agir
      shape:
        - S faz O V
        - S deixa O V
        - S me faz V
      notes: causative-with(fazer) permission-with(deixar) verb-form-after(deixar,INFINITIVE)
      forms:
        - eu penso → isso me faz pensar
        - eu guardo → ela me deixa guardar
  sentences:
    having-things-done.1:
      say: S [ eu=i ] | V mandei=tell-instruct+PAST>CAUSATIVE@have-done-with(mandar) consertar=repair | O meu=my notebook=laptop | P em=at uma=INDEFINITE loja=store perto=near do=of+DEFINITE mercado=market .
      also:
        - P , S V O
        - S V P O
      not: consertar > consertado / consertando @verb-form-after(mandei,INFINITIVE) / de consertar @word-not-needed(de)
    having-things-done.2:
      say: S [ nós=we ] | V vamos=go>FUTURE mandar=tell-instruct>CAUSATIVE@have-done-with(mandar) pintar=paint | O o=DEFINITE teto=ceiling da=of+DEFINITE cozinha=kitchen | T [ na=in+DEFINITE ] semana=week que_vem=next:que_vem .
      also:
        - (T S) V O
        - S V T O
      not: pintar > pintado / pintando @verb-form-after(mandar,INFINITIVE) / de pintar @word-not-needed(de)
    having-things-done.3:
      say: P onde=where | S [ eu=i ] | V posso=can [ mandar=tell-instruct>CAUSATIVE@have-done-with(mandar) ] traduzir=translate | O meu=my diploma=diploma | M para=to>into [ o=DEFINITE ] inglês=english ?
      also:
        - P S V M O / S V O M P
        - onde eu posso mandar traduzir o meu diploma para inglês?
    having-things-done.4:
      say: S [ o_senhor=you:o_senhor+POLITE ] | V deveria=should+CONDITIONAL mandar=tell-instruct>CAUSATIVE@have-done-with(mandar) limpar=clean-verb | O a=DEFINITE>your chaminé=chimney | T antes=before do=of+DEFINITE inverno=winter .
      also:
        - T , S V O / S , T , V O
        - S V T O
    having-things-done.5:
      say: S a=DEFINITE Sra._Novak=ms-novak | V mandou=tell-instruct+PAST>CAUSATIVE@have-done-with(mandar) imprimir=print | O novos=new folhetos=brochure+PLURAL | M para=for a=DEFINITE conferência=conference .
      also:
        - M , S V O
        - a Sra. Novak mandou imprimir folhetos novos para a conferência.
        - para a conferência, a Sra. Novak mandou imprimir folhetos novos.
        - S V M O
      not: mandou imprimir > teve imprimir @have-done-with(mandar) / mandou imprimindo @verb-form-after(mandou,INFINITIVE) / mandou de imprimir @word-not-needed(de)
    making-and-letting.1:
      say: S o=DEFINITE cliente=client | O nos=we+OBJECT | V fez=make+PAST>CAUSATIVE@causative-with(fazer) | Vb mudar=change | Ob o=DEFINITE design=design | T três=three vezes=time-occasion+PLURAL .
      also:
        - S O V Vb T Ob / T S O V Vb Ob
        - o cliente fez-nos mudar o design três vezes.
      not: mudar > mudamos / mudando @verb-form-after(fez,INFINITIVE) / a mudar @word-not-needed(a)
    making-and-letting.2:
      say: S a=DEFINITE proprietária=landlady | O me=i+OBJECT | V deixa=let@permission-with(deixar) | Vb guardar=keep-store | Ob a=DEFINITE>my bicicleta=bicycle | P no=in+DEFINITE porão=cellar .
      also:
        - S O V Vb P Ob
        - a proprietária deixa-me guardar a bicicleta no porão.
      not: guardar > guardo / guarde @verb-form-after(deixa,INFINITIVE) / de guardar @word-not-needed(de)
    making-and-letting.3:
      say: S esta=this melodia=melody | T sempre=always | O me=i+OBJECT | V faz=make>CAUSATIVE@causative-with(fazer) | Vb pensar=think | Ob na=in+DEFINITE>about minha=my esposa=wife .
      also: S O V (T Vb) Ob
      not: faz pensar > faz penso / faz pensando @verb-form-after(faz,INFINITIVE) / faço pensar @verb-agrees
    making-and-letting.4:
      say: X [ por_favor=please ] , | Xb não=not | V deixe=let+IMPERATIVE@permission-with(deixar) | O seu=your cachorro=dog | Vb mastigar=chew | Ob o=DEFINITE tapete=rug .
      also: Xb V O Vb Ob , X / Xb V , X , O Vb Ob
    making-and-letting.5:
      say: T ontem=yesterday | S Sara=sara e=and Omar=omar | V deixaram=let+PAST@permission-with(deixar) | O a=DEFINITE>their filha=daughter | Vb decorar=decorate | Ob o=DEFINITE bolo=cake .
      also:
        - S V O Vb Ob T / S (T V) O Vb Ob
        - ontem Omar e Sara deixaram a filha decorar o bolo.
        - Omar e Sara deixaram a filha decorar o bolo ontem.
        - S V O Vb T Ob
    story.1:
      say: S Omar=omar | V manda=tell-instruct>CAUSATIVE lavar=wash>clean-verb | O seu=his:seu único=only-adj terno=suit | M para=for o=DEFINITE concerto=concert:o_concerto da=of+DEFINITE escola=school .
    story.2:
      say: L2 antes=before de=of | V2 sair=leave , | S ele=he | V deixa=let | O a=DEFINITE>his filha=daughter | Vb comer=eat | Ob cerejas=cherry+PLURAL | P no=on+DEFINITE seu=his:seu colo=lap .
    story.3:
      say: S uma=INDEFINITE mancha=stain vermelha=red | V aparece=appear | P no=on+DEFINITE paletó=jacket , | L2 e=and | S2 Sara=sara | O2 o=he+OBJECT | V2 faz=make>CAUSATIVE | V2b ficar=stay>stand | C2@complement-after-verb parado=still-motionless .
      clauses: 2=main
    story.4:
      say: M com_calma=calmly , | S ela=she | V prende=pin-verb | O uma=INDEFINITE tulipa=tulip | P sobre=over a=DEFINITE mancha=stain .
    story.5:
      say: P no=at+DEFINITE concerto=concert:o_concerto , | S os=DEFINITE>his colegas=colleague+PLURAL | V dizem=say | L2 que=that-clause | S2 ele=he | T2 nunca=never | V2 esteve=be:estar+PAST>look-seem | C2 tão=so-degree elegante=elegant .
      clauses: 2=O
  questions:
    - O que causa a mancha? | Cerejas. | Sopa de tomate. | Tinta vermelha.
    - Como Sara resolve o problema? | Ela esconde a mancha. | Ela lava o paletó. | Ela pega um terno emprestado.

cause-and-effect:
  title: Causa e efeito
  patterns:
    degree-and-result:
      name: Mostrar a intensidade pelo efeito
      shape:
        - S V tão C que S V
        - V tantos O que S V
      notes: degree-result-with(tão_…_que) fixed-pair(tão,que)
      forms:
        - salgada → tão salgada que
        - confiança → tanta confiança que
        - candidatos → tantos candidatos que
    growing-together:
      name: Duas coisas que mudam juntas
      shape:
        - quanto mais S V , mais S V
        - quanto menos S V , menos S V
      notes: the-more-with(quanto_mais,mais) comparison-first
      forms:
        - grande → quanto maior
        - alto → quanto mais alto
  sentences:
    degree-and-result.1:
      say: S a=DEFINITE sopa=soup | V estava=be:estar+IMPERFECT | C tão=so-degree@degree-result-with(tão_…_que) salgada=salty | L2 que=that-clause | S2 ninguém=nobody | V2 conseguiu=can:conseguir+PAST comer=eat .
      also: V C S L2 S2 V2 / C V S L2 S2 V2
      not: tão > tanta / tanto @word-for-this-sense(tão,tanto) / tal @word-for-this-sense(tão,tal)
    degree-and-result.2:
      say: S a=DEFINITE neblina=fog | V estava=be:estar+IMPERFECT | C tão=so-degree@degree-result-with(tão_…_que) densa=dense | L2 que=that-clause | S2 [ nós=we ] | X2 não=not | V2 conseguíamos=can:conseguir+IMPERFECT ver=see | O2 a=DEFINITE ponte=bridge .
      also:
        - C V S L2 S2 X2 V2 O2
        - V C S L2 S2 X2 V2 O2
      not: que > quanto / como / para @fixed-pair(tão,que)
    degree-and-result.3:
      say: S [ ela=she ] | V falou=speak+PAST | M com=with tanta=so-degree:tanto@degree-result-with(tanta_…_que) confiança=confidently+PART | L2 que=that-clause | S2 os=DEFINITE investidores=investor+PLURAL | V2 acreditaram=believe+PAST | O2 em=in cada=every palavra=word .
      not: tanta > tão @word-for-this-sense(tanta,tão) / tanto / tantas @word-agrees-with(tanta,confiança)
    degree-and-result.4:
      say: V foi=be+PAST | C um=INDEFINITE dia=day tão=so-degree>such@degree-result-with(tão_…_que) cansativo=exhausting | L2 que=that-clause | S2 [ eu=i ] | V2 adormeci=fall-asleep+PAST | T2 durante=during o=DEFINITE jantar=dinner .
      also: V C L2 T2 S2 V2
    degree-and-result.5:
      say: V havia=exist+IMPERFECT | O@existing-thing-after-verb tantos=so-degree:tanto+many:tanto@degree-result-with(tantos_…_que) candidatos=candidate+PLURAL | L2 que=that-clause | S2 as=DEFINITE entrevistas=job-interview+PLURAL | V2 duraram=last-verb+PAST | T2@duration-after-verb a=DEFINITE semana=week inteira=whole>all .
    growing-together.1:
      say: M2@comparison-first quanto=LINKER@the-more-with(quanto_mais,mais) mais=more | S2 [ eu=i ] | V2 pratico=practice-verb , | O@comparison-first mais=more confiança=trust-noun>confidently | S [ eu=i ] | V tenho=have | L3 para=so-that:para | V3 falar=speak .
      also:
        - M2 S2 V2 , O L3 V3 S V / S V O L3 V3 M2 S2 V2
        - quanto mais eu pratico, mais eu tenho confiança para falar.
      not: quanto > o / como / tão @the-more-with(quanto_mais,mais)
    growing-together.2:
      say: C2@comparison-first quanto=LINKER@the-more-with(quanto_maior,mais_altas) maior=big+COMPARATIVE | V2 [ é=be ] | S2 o=DEFINITE empréstimo=loan , | C@comparison-first mais=more altas=high | V [ são=be ] | S as=DEFINITE parcelas=payment:a_parcela+PLURAL [ mensais=monthly ] .
      also: C2 (V2 S2) , C (V S)
      not: quanto maior > quanto mais grande @form-of-word(grande,maior) / quanto mais maior @word-not-needed(mais) / como maior @the-more-with(quanto_maior,mais_altas)
    growing-together.3:
      say: M2@comparison-first quanto=LINKER@the-more-with(quanto_mais,mais) mais=more | S2 [ o_senhor=you:o_senhor+POLITE ] | V2 esfregar=rub+FUTURE+SUBJUNCTIVE@subjunctive-for-future(quanto_mais) | O2 os=DEFINITE>your olhos=eye+PLURAL , | M@comparison-first mais=more | S [ eles=they ] | V vão=go>FUTURE coçar=itch .
    growing-together.4:
      say: O2@comparison-first quanto=LINKER@the-more-with(quanto_menos,menos) menos=less plástico=plastic | V2 usamos=use+we , | M@comparison-first menos=less | V prejudicamos=harm-verb+we | O o=DEFINITE meio_ambiente=environment .
      also:
        - quanto menos usamos plástico, menos prejudicamos o meio ambiente.
        - V M O O2 V2
      not: quanto menos > quanto pouco @form-of-word(pouco,menos) / o menos / menos quanto @the-more-with(quanto_menos,menos)
    growing-together.5:
      say: T2@comparison-first quanto=LINKER@the-more-with(quanto_mais,mais) mais=more [ tempo=time>long-time ] | V2 durava=last-verb+IMPERFECT | S2 a=DEFINITE seca=drought , | C@comparison-first mais=more caro=expensive | V ficava=become:ficar+IMPERFECT | S o=DEFINITE trigo=wheat .
      also:
        - T2 (V2 S2) , C (V S) / S V C T2 (V2 S2)
        - quanto mais tempo durava a seca, mais o trigo ficava caro.
        - quanto mais tempo a seca durava, mais o trigo ficava caro.
    story.1:
      say: S o=DEFINITE gato=cat do=of+DEFINITE Sr._Silva=mr-silva | V sobe=climb | M tão=so-degree alto=high-adv | P em=on>up um=INDEFINITE pinheiro=pine-tree | L2 que=that-clause | S2 ninguém=nobody | V2 consegue=can:conseguir alcançá-lo=reach:alcançar+it .
    story.2:
      say: M2@comparison-first quanto=LINKER mais=more alto=loudly | S2 os=DEFINITE vizinhos=neighbor+PLURAL | V2 gritam=shout , | M@comparison-first mais=more longe=far | S ele=he>it | V rasteja=crawl | P pelo=along:por+DEFINITE galho=branch .
    story.3:
      say: S Leo=leo | V sobe=climb | P na=on+DEFINITE árvore=tree , | L2 mas=but | V2 fica=become:ficar | C2 tão=so-degree assustado=scared | L3 que=that-clause | X3 não=not | V3 consegue=can:conseguir+he se=REFLEXIVE mexer=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S o=DEFINITE gato=cat | V boceja=yawn , | V2 passa=pass>step-verb | P2 por_cima=over:por_cima_de dele=of+he | L3 e=and | V3 desce=descend | M3 para=for o=DEFINITE jantar=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S o=DEFINITE Sr._Silva=mr-silva | V traz=bring | O uma=INDEFINITE escada=ladder | L2 e=and | V2 promete=promise | X2 não=not | V2b contar=tell:contar | O2 nada=nothing | R2 a=to:a nenhum=none>any jornalista=journalist .
      clauses: 2=main
  questions:
    - Por que Leo para de se mexer? | Ele está com medo. | Ele está machucado. | O casaco dele ficou preso.
    - Quem precisa da escada no final? | Leo. | O gato. | O filho de um vizinho.

in-what-order:
  title: A ordem dos fatos
  patterns:
    earlier-past:
      name: O que tinha acontecido antes
      shape:
        - S tinha V+do O
        - quando S V , S já tinha V+do
      notes: earlier-past-with(tinha) auxiliary-forms-tense(ter,PAST_PERFECT) verb-form-after(tinha,PARTICIPLE)
      forms:
        - fechou → tinha fechado
        - consertamos → tínhamos consertado
        - fez → tinha feito
    time-limits:
      name: Dizer quando algo começa ou termina
      shape:
        - S V assim_que S V
        - S V até que S V
        - S V até V
      notes: as-soon-as-with(assim_que) until-with(até) subjunctive-for-future(assim_que)
      forms:
        - ontem → assim que terminou
        - amanhã → assim que terminar
        - até ficar → até que fique
  sentences:
    earlier-past.1:
      say: L2 quando=when-link | S2 [ eu=i ] | V2 cheguei=reach+PAST | P2 à=to:a+DEFINITE embaixada=embassy , | S [ ela=she>it ] | T já=already | V tinha=PAST_PERFECT@earlier-past-with(tinha_fechado) fechado=close+PARTICIPLE .
      also: S T V L2 S2 V2 P2
      not: tinha fechado > tem fechado @tense-matches-time / tinha fechada @word-never-changes(fechado) / tinha fechar @verb-form-after(tinha,PARTICIPLE)
    earlier-past.2:
      say: S Mia=mia | V percebeu=realize+PAST | L2 que=that-clause | V2 tinha=PAST_PERFECT+she@earlier-past-with(tinha_entendido) entendido=misunderstand+PARTICIPLE mal=misunderstand+PART | O2 a=DEFINITE pergunta=question do=of+DEFINITE cliente=client .
      clauses: 2=O
      also: Mia percebeu que tinha entendido a pergunta do cliente mal.
    earlier-past.3:
      say: L2 quando=when-link | S2 o=DEFINITE encanador=plumber | V2 chegou=arrive+PAST , | S [ nós=we ] | T já=already | V tínhamos=PAST_PERFECT@earlier-past-with(tínhamos_consertado) consertado=fix+PARTICIPLE | O o=DEFINITE vazamento=leak-noun .
      also:
        - S T V O L2 (S2 V2) / L2 V2 S2 , S T V O
        - S , L2 S2 V2 , T V O
      not: tínhamos consertado > temos consertado @tense-matches-time / tínhamos consertar @verb-form-after(tínhamos,PARTICIPLE) / éramos consertado @auxiliary-forms-tense(ter,PAST_PERFECT)
    earlier-past.4:
      say: S [ você=you ] | T [ já=already>ever ] | V tinha=PAST_PERFECT@earlier-past-with(tinha_usado) usado=use+PARTICIPLE | O [ um=INDEFINITE ] microscópio=microscope | L2 antes=before de=of | V2 começar=start | V2b a=to:a estudar=study | O2 biologia=biology ?
      also: L2 V2 V2b O2 , S T V O / L2 S V2 V2b O2 , T V O / S , L2 V2 V2b O2 , T V O
    earlier-past.5:
      say: S os=DEFINITE passageiros=passenger+PLURAL | V estavam=be:estar+IMPERFECT | C furiosos=furious | L2 porque=because | S2 seus=their:seu pertences=belongings | V2 tinham=PAST_PERFECT@earlier-past-with(tinham_sumido) sumido=vanish+PARTICIPLE .
      also: L2 S2 V2 , S V C / S V C L2 V2 S2
      not: tinham sumido > tinham sumidos @word-never-changes(sumido) / tinha sumido @verb-agrees / eram sumido @auxiliary-forms-tense(ter,PAST_PERFECT)
    time-limits.1:
      say: S [ eu=i ] | V ligo=call@present-for-future | R [ para=to você=you ] | L2 assim_que=as-soon-as@as-soon-as-with(assim_que) | S2 o=DEFINITE seminário=seminar | V2 terminar=end-verb+FUTURE+SUBJUNCTIVE .
      also: L2 (S2 V2) , S V R / S V R L2 V2 S2
      not: terminar > terminará / terminaria / terminando @subjunctive-for-future(assim_que)
    time-limits.2:
      say: V mexa=stir+IMPERATIVE | O a=DEFINITE mistura=mixture | M delicadamente=gently | L2 até=until@until-with(até_que) que=LINKER | V2 fique=become:ficar+SUBJUNCTIVE | C2 homogênea=smooth .
      also:
        - V M O L2 V2 C2 / M , V O L2 V2 C2
        - mexa delicadamente até que a mistura fique homogênea.
      not: fique > fica / ficará / ficou @subjunctive-for-future(até_que)
    time-limits.3:
      say: L2 assim_que=as-soon-as@as-soon-as-with(assim_que) | S2 a=DEFINITE regente=conductor | V2 apareceu=appear+PAST , | S a=DEFINITE plateia=audience | V começou=begin+PAST | Vb a=to:a aplaudir=clap .
      also:
        - S V Vb L2 (S2 V2) / L2 V2 S2 , S V Vb
        - S , L2 S2 V2 , V Vb
      not: apareceu > aparecer / apareça / aparecerá @tense-matches-time
    time-limits.4:
      say: S [ nós=we ] | X não=not | V podemos=can começar=start | O o=DEFINITE projeto=project | L2 até=until@until-with(até) | V2 recebermos=receive+INFINITIVE+we@person-ending-on(receber) | O2 o=DEFINITE pagamento=payment .
      also: L2 V2 O2 , S X V O / L2 S V2 O2 , X V O / X V O L2 S V2 O2
    time-limits.5:
      say: S os=DEFINITE pedestres=pedestrian+PLURAL | V esperaram=wait+PAST | M pacientemente=patiently | L2 [ até=until@until-with(até) ] | S2 o=DEFINITE semáforo=traffic-light | V2 ficar=become:ficar+INFINITIVE | C2 verde=green .
      also: (M S) V L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V trabalhou=work+PAST | O na=on+DEFINITE monografia=thesis | L2 até=until que=LINKER , | T2 ao=at:a+DEFINITE amanhecer=dawn , | S2 o=DEFINITE>her notebook=laptop | V2 pifou=break-down+PAST | M2 de_repente=suddenly .
    story.2:
      say: S ela=she | T nunca=never | V tinha=PAST_PERFECT feito=make+PARTICIPLE | O backup=backup , | L2 por_isso=so | V2 ligou=call+PAST+she | R2 para=to Tom=tom | M2 aos_prantos=tear:aos_prantos .
      clauses: 2=main
    story.3:
      say: L2 assim_que=as-soon-as | V2 ouviu=hear+PAST+he | O2 a=DEFINITE notícia=news , | S ele=he | V levou=take-somewhere+PAST>bring | O uma=INDEFINITE cópia=copy impressa=print+PARTICIPLE | R para=to ela=she .
    story.4:
      say: S ela=she | V tinha=PAST_PERFECT esquecido=forget+PARTICIPLE | L2 que=that-clause | V2 havia=PAST_PERFECT+she enviado=send+PARTICIPLE | O2 um=INDEFINITE rascunho=draft | R2 para=to ele=he | T2 no=on+DEFINITE domingo=sunday .
      clauses: 2=O
    story.5:
      say: X não=not | V entendi=understand+PAST+i | O nada=nothing , | L2 mas=but | V2 ando=walk+i>PROGRESSIVE+i mostrando=show+GERUND | M2 com_orgulho=proudly | R2 para=to todos=all>every os=DEFINITE clientes=customer+PLURAL !
      clauses: 2=main
      notes: left-unsaid
  questions:
    - O que Nina tinha esquecido? | Que Tom tinha um rascunho. | A senha dela. | A data da prova.
    - O que Tom anda fazendo com a monografia? | Mostrando aos clientes. | Corrigindo os erros. | Anotando receitas nela.

making-a-case:
  title: Argumentação
  patterns:
    adding-a-point:
      name: Acrescentar um argumento mais forte
      shape:
        - S V não só … , mas também …
        - S não só V O , como também V O
      notes: not-only-with(não_só,mas_também) parallel-halves
      forms: não só → não apenas
    one-or-none:
      name: Um dos dois, ou nenhum
      shape:
        - ou … ou …
        - S não V nem … nem …
        - nem S nem S V
      notes: either-or-with(ou) neither-nor-with(nem)
  sentences:
    adding-a-point.1:
      say: S este=this apartamento=apartment | V é=be | C não=not só=only@not-only-with(não_só,mas_também) aconchegante=cozy , mas=but [ também=also ] acessível=affordable .
      also:
        - este apartamento não é só aconchegante, mas também acessível.
        - este apartamento não só é aconchegante, mas também acessível.
        - este apartamento é não só aconchegante, mas acessível também.
        - este apartamento não é só aconchegante, mas acessível também.
        - este apartamento é não só acessível, mas também aconchegante.
        - este apartamento não é só acessível, mas também aconchegante.
      not: mas também > ou também / e tampouco @fixed-pair(não_só,mas_também) / também mas @word-before-word(mas,também)
    adding-a-point.2:
      say: S [ a=DEFINITE ] energia=energy solar=solar | V é=be | C não=not só=only@not-only-with(não_só,mas_também) mais=more limpa=clean , | Cb mas=but [ também=also ] mais=more barata=cheap | M que=than [ o=DEFINITE ] carvão=coal .
      also:
        - S V C M , Cb
        - a energia solar não é só mais limpa, mas também mais barata que o carvão.
        - a energia solar não só é mais limpa, mas também mais barata que o carvão.
        - a energia solar não é só mais limpa que o carvão, mas também mais barata.
        - a energia solar não só é mais limpa que o carvão, mas também mais barata.
        - a energia solar é não só mais barata, mas também mais limpa que o carvão.
    adding-a-point.3:
      say: S [ a_senhora=you:a_senhora+POLITE ] | X@particle-before-focus(não_só) não=not só=only@not-only-with(não_só,como_também) | V identificou=identify+PAST | O o=DEFINITE problema=problem , | L2 como=as>but [ também=also ] | V2 encontrou=find+PAST | O2 uma=INDEFINITE solução=solution .
      clauses: 2=main
      also:
        - X S V O , L2 V2 O2
        - a senhora não só identificou o problema, como encontrou também uma solução.
      not: não só > só não @word-before-word(não,só) / não sozinha @word-for-this-sense(só,sozinha) / não @fixed-pair(não_só,como_também)
    adding-a-point.4:
      say: S [ as=DEFINITE ] vacinas=vaccine+PLURAL | V protegem=protect | O não=not só=only@not-only-with(não_só,mas_também) nossas=our crianças=child+PLURAL , mas=but [ também=also ] a=DEFINITE comunidade=community inteira=whole .
      also:
        - as vacinas não protegem só nossas crianças, mas também a comunidade inteira.
        - as vacinas não só protegem nossas crianças, mas também a comunidade inteira.
        - as vacinas protegem não só nossas crianças, mas a comunidade inteira também.
        - as vacinas não protegem só nossas crianças, mas a comunidade inteira também.
      not: mas também > mais também @word-for-this-sense(mas,mais) / mas tampouco / ou também @fixed-pair(não_só,mas_também)
    adding-a-point.5:
      say: S [ ela=she ] | X não=not | V é=be | C apenas=only:apenas@not-only-with(não_apenas,mas_também) minha=my colega=colleague , mas=but [ também=also ] minha=my amiga=friend+FEMININE mais=more>most próxima=close-adj .
      also:
        - ela é não apenas minha colega, mas também minha amiga mais próxima.
        - ela não apenas é minha colega, mas também minha amiga mais próxima.
        - ela não é apenas minha colega, mas minha amiga mais próxima também.
        - ela não é apenas minha colega, mas também minha mais próxima amiga.
    one-or-none.1:
      say: S [ nós=we ] | V podemos=can | L@linker-before-verb [ ou=either ] | Vb adiar=postpone | O a=DEFINITE conferência=conference | L2 ou=or@either-or-with(ou) | V2 realizá-la=hold-event+it | M2 on-line=online .
      clauses: 2=main
      also: (L S) V Vb O L2 V2 M2
    one-or-none.2:
      say: S [ eu=i ] | X não=not | V tenho=have | O nem=neither tempo=time nem=nor@neither-nor-with(nem) energia=energy | M para=for [ uma=INDEFINITE ] discussão=argument-quarrel .
      also:
        - M , S X V O
        - eu não tenho nem energia nem tempo para uma discussão.
        - eu não tenho tempo e energia para uma discussão.
        - eu não tenho tempo nem energia para uma discussão.
        - eu não tenho energia nem tempo para uma discussão.
        - para uma discussão, eu não tenho tempo nem energia.
      not: nem energia > não energia / e energia / sem energia @fixed-pair(nem,nem)
    one-or-none.3:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V pode=can fazer=do>submit | O sua=your inscrição=application | M ou=either on-line=online ou=or@either-or-with(ou) pessoalmente=in-person .
      also:
        - a senhora pode fazer sua inscrição ou pessoalmente ou on-line.
        - a senhora pode fazer sua inscrição on-line ou pessoalmente.
        - a senhora pode fazer sua inscrição pessoalmente ou on-line.
    one-or-none.4:
      say: S nem=neither@neither-nor-with(nem) o=DEFINITE vendedor=seller nem=nor o=DEFINITE fabricante=manufacturer | V responderam=answer+PAST | O à=to:a+DEFINITE minha=my reclamação=complaint .
      also:
        - nem o fabricante nem o vendedor responderam à minha reclamação.
        - o vendedor e o fabricante não responderam à minha reclamação.
        - não responderam à minha reclamação nem o vendedor nem o fabricante.
        - o fabricante e o vendedor não responderam à minha reclamação.
      not: nem o fabricante > ou o fabricante / e o fabricante @fixed-pair(nem,nem) / nem o fabricante não @single-negative(nem)
    one-or-none.5:
      say: L@linker-first [ ou=either@either-or-with(ou) ] | S este=this termômetro=thermometer | V está=be:estar | C com_defeito=faulty:com_defeito , | L2 ou=or | S2 você=you | V2 está=be:estar>have | C2 com=with febre=fever alta=high .
      clauses: 2=main
      also: L S2 V2 C2 , L2 S V C
      not: ou você > nem você / mas você @fixed-pair(ou,ou) / você ou @linker-between-clauses
    story.1:
      say: S a=DEFINITE nova=new sobremesa=dessert de=of Tom=tom | V leva=contain:levar | O não=not só=only pêssegos=peach+PLURAL , mas=but também=also azeitonas=olive+PLURAL .
    story.2:
      say: S nem=neither Mia=mia nem=nor Leo=leo | V conseguem=can:conseguir comer=eat | O mais=more de=than:de uma=one colherada=spoonful .
    story.3:
      say: X sinceramente=frankly , | L@linker-first ou=either | S você=you | V muda=change | O a=DEFINITE receita=recipe , | L2 ou=or | V2 arruma=find:arrumar | O2 amigos=friend+PLURAL mais=more corajosos=brave .
      clauses: 2=main
    story.4:
      say: M ligeiramente=slightly ofendido=offended , | S Tom=tom | V acrescenta=add | O um_pouco=a-little>some de=of vinagre=vinegar | L2 e=and | V2 serve=serve | O2 a=DEFINITE sobremesa=dessert | C2 como=as salada=salad .
      clauses: 2=main
    story.5:
      say: S os=DEFINITE>his amigos=friend+PLURAL | V comem=eat | O tudo=everything | L2 e=and | O2 o=he+OBJECT | V2 chamam=call-name | C2 de=of gênio=genius .
      clauses: 2=main
  questions:
    - O que Tom acrescenta ao prato? | Vinagre. | Mel. | Creme de leite.
    - O que Mia e Leo acham da salada? | Eles adoram. | Acham azeda demais. | Acham doce demais.

adding-detail:
  title: Mais detalhes
  patterns:
    owner-or-place:
      name: Descrever pela posse ou pelo lugar
      shape:
        - … cujo S V
        - … onde S V
      notes: whose-with(cujo) possessive-agrees where-clause-with(onde)
      forms:
        - o romance → cujo romance
        - a filha → cuja filha
        - os voos → cujos voos
    extra-information:
      name: Acrescentar uma informação de passagem
      shape:
        - S , que V … , V O
        - S V P , onde S V
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: S [ eu=i ] | V tenho=have | O uma=INDEFINITE colega=colleague | S2 cuja=whose-link@whose-with(cuja) filha=daughter | V2 toca=play-music | O2 violoncelo=cello .
      clauses: 2=in-O
      not: cuja > cujo @word-agrees-with(cuja,filha) / cuja a @word-not-needed(a) / quem @whose-with(cuja)
    owner-or-place.2:
      say: S este=this | V é=be | C o=DEFINITE chalé=cottage | P2 onde=where-link@where-clause-with(onde) | S2 [ nós=we ] | V2 passamos=spend-time+PAST | O2 nosso=our primeiro=first verão=summer | M2 juntos=together .
      clauses: 2=in-C
      also:
        - (S V) C P2 S2 V2 (O2 M2)
        - C P2 S2 V2 (O2 M2) V S
        - este chalé é onde nós passamos o nosso primeiro verão juntos.
        - este chalé é onde nós passamos nosso primeiro verão juntos.
      not: onde > cujo / quem / qual @where-clause-with(onde)
    owner-or-place.3:
      say: S [ os=DEFINITE ] passageiros=passenger+PLURAL | S2 cujos=whose-link@whose-with(cujos) voos=flight+PLURAL | V2 foram=be+PAST>PASSIVE cancelados=cancel+PARTICIPLE | V receberão=receive+FUTURE | O [ uma=INDEFINITE ] indenização=compensation .
      clauses: 2=in-S
      also: V O S S2 V2
      not: cujos > cujo / cujas @word-agrees-with(cujos,voos) / cujos os @word-not-needed(os)
    owner-or-place.4:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V conhece=know-person>know | O algum=some lugar=place | P2 onde=where-link@where-clause-with(onde) | S2 [ eu=i ] | V2 possa=can+SUBJUNCTIVE alugar=rent-verb | O2 [ uma=INDEFINITE ] scooter=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V entrevistou=interview-verb+PAST | O um=INDEFINITE autor=author | S2 cujo=whose-link@whose-with(cujo) primeiro=first romance=novel | V2 virou=become:virar+PAST | C2 [ um=INDEFINITE ] best-seller=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S meu=my vizinho=neighbor , | S2 [ que=RELATIVE@extra-information | V2 é=be ] | C2 engenheiro=engineer aposentado=retired , | V consertou=repair+PAST | O meu=my telescópio=telescope .
      clauses: 2=in-S
      not: que > quem @word-for-this-sense(que,quem) / qual @word-for-this-sense(que,qual) / cujo @word-for-this-sense(que,cujo)
    extra-information.2:
      say: S o=DEFINITE velho=old moinho=mill , | S2 que=RELATIVE@extra-information | V2 ficou=stay+PAST>be | C2 vazio=empty | T2 por=for-duration décadas=decade+PLURAL , | T agora=now | V é=be | C [ um=INDEFINITE ] museu=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2 (C2 T2) / T2 V2 C2) , (T V C / V (T C)) / T S , S2 V2 C2 T2 , V C
        - o moinho velho, que ficou vazio por décadas, agora é um museu.
        - o moinho velho, que ficou vazio por décadas, é agora um museu.
      not: que > onde @word-for-this-sense(que,onde) / qual @word-for-this-sense(que,qual) / quem @word-for-this-sense(que,quem)
    extra-information.3:
      say: S a=DEFINITE Sra._Novak=ms-novak , | S2 que=RELATIVE@extra-information | T2 raramente=seldom | V2 elogia=praise | O2 [ alguém=anyone ] , | V chamou=call-name+PAST | O meu=my esboço=sketch | C de=of obra-prima=masterpiece .
      clauses: 2=in-S
      also: S , S2 T2 V2 O2 , V C O
    extra-information.4:
      say: S este=this tecido=fabric , | O2 que=RELATIVE@extra-information | S2 [ eu=i ] | V2 comprei=buy+PAST | P2 na=in+DEFINITE Índia=india , | V foi=be+PAST>PASSIVE tingido=dye+PARTICIPLE | M à=by:a+DEFINITE mão=hand .
      clauses: 2=in-S
      not: que eu comprei > que eu o comprei @word-not-needed(o) / cujo eu comprei @word-for-this-sense(que,cujo) / quem eu comprei @word-for-this-sense(que,quem)
    extra-information.5:
      say: S Leo=leo | V volta=return | T com_frequência=often | P ao=to:a+DEFINITE Cairo=cairo , | P2 onde=where-link@extra-information | V2 estudou=study+PAST+he | O2 jornalismo=journalism | T2 [ no_passado=once-formerly ] .
      clauses: 2=in-P
      also:
        - (S (V T) / T S V) P , P2 (T2 V2 O2 / V2 (O2 T2))
        - S V P T , P2 (T2 V2 O2 / V2 (O2 T2))
    story.1:
      say: P no=at+DEFINITE mercado=market , | S Mia=mia , | S2 que=RELATIVE | V2 adora=adore | O2 livros=book+PLURAL antigos=old:antigo , | V encontra=find | O uma=INDEFINITE foto=photo | Pb dentro=in:dentro_de de=of um=one deles=of+they .
      clauses: 2=in-S
    story.2:
      say: S a=DEFINITE foto=photo>it | V mostra=show | O uma=INDEFINITE moça=woman:a_moça>young+woman | P na=on+DEFINITE varanda=porch da=of+DEFINITE casa=house | P2 onde=where-link | V2 mora=live | S2 o=DEFINITE Sr._Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V leva=take-somewhere>bring | O a=DEFINITE foto=photo | R ao=to:a+DEFINITE Sr._Silva=mr-silva , | S2 que=RELATIVE | O2 a=it:o+OBJECT | V2 contempla=gaze | M2 em=in silêncio=silence .
      clauses: 2=in-R
    story.4:
      say: S esta=this | V é=be | C a=DEFINITE minha=my esposa=wife , | O2 cujo=whose-link livro=book favorito=favorite | S2 eu=i | V2 emprestei=lend+PAST | R2@receiver-after-verb a=to:a alguém=someone | T2 quarenta=forty anos=year+PLURAL atrás=ago .
      clauses: 2=in-C
    story.5:
      say: T na=in+DEFINITE manhã=morning seguinte=next:seguinte , | S ele=he | V encontra=find | O esse=that:esse livro=book | P na=on+DEFINITE varanda=porch , | M com=with um=INDEFINITE bilhete=note de=from Mia=mia .
  questions:
    - O que tinha acontecido com o livro? | O Sr. Silva o tinha emprestado. | A esposa dele o tinha vendido. | Um ladrão o tinha levado.
    - O que o Sr. Silva encontra na manhã seguinte? | O livro favorito da esposa. | Outra foto. | Uma carta antiga.

decisions:
  title: Decisões
  patterns:
    action-left-out:
      name: Substituir ou dispensar uma ação
      shape:
        - em_vez de V , S V
        - S V sem V
      notes: instead-with(em_vez_de) without-doing-with(sem) verb-form-after(sem,INFINITIVE)
      forms:
        - comprar → em vez de comprar
        - ler → sem ler
    preferring-an-action:
      name: Preferir uma ação a outra
      shape: S prefere V a V
      notes: preference-with(preferir) fixed-pair(preferir,a) verb-form-after(preferir,INFINITIVE)
      forms: preferir → prefiro, prefere, preferimos, preferem
  sentences:
    action-left-out.1:
      say: L2 em_vez=instead-of@instead-with(em_vez_de) de=of | V2 comprar=buy+INFINITIVE | O2 um=INDEFINITE notebook=laptop novo=new , | S [ eu=i ] | V consertei=repair+PAST | O o=DEFINITE antigo=old:antigo .
      also:
        - S V O L2 V2 O2
        - em vez de comprar um novo notebook, eu consertei o antigo.
        - eu consertei o antigo em vez de comprar um novo notebook.
        - eu consertei o notebook antigo em vez de comprar um novo.
        - eu consertei o antigo notebook em vez de comprar um novo.
        - em vez de comprar um novo, eu consertei o notebook antigo.
        - S , L2 V2 O2 , V O
        - em vez de comprar um novo, eu consertei o antigo notebook.
      not: de comprar > de comprando / de comprei @verb-form-after(em_vez_de,INFINITIVE) / comprar @word-needed(de)
    action-left-out.2:
      say: S [ ele=he ] | V assinou=sign+PAST | O o=DEFINITE contrato_de_aluguel=lease | L2 sem=without@without-doing-with(sem) | V2 consultar=consult+INFINITIVE | O2 [ um=INDEFINITE ] advogado=lawyer .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: consultar > consultando / consultou @verb-form-after(sem,INFINITIVE) / de consultar @word-not-needed(de)
    action-left-out.3:
      say: S [ nós=we ] | V deveríamos=should+CONDITIONAL cooperar=cooperate | L2 em_vez=instead-of@instead-with(em_vez_de) de=of | V2 culpar=blame+INFINITIVE | O2 uns_aos_outros=each-other .
      also: L2 V2 O2 , S V / S , L2 V2 O2 , V
    action-left-out.4:
      say: S [ você=you ] | V consegue=can:conseguir entender=understand | O este=this filme=movie | L2 sem=without@without-doing-with(sem) | V2 ler=read+INFINITIVE | O2 [ as=DEFINITE ] legendas=subtitle+PLURAL ?
      also: L2 V2 O2 , S V O
      not: ler > lendo / lê @verb-form-after(sem,INFINITIVE) / não ler @single-negative(sem)
    action-left-out.5:
      say: L2 em_vez=instead-of@instead-with(em_vez_de) de=of | V2 vender=sell+INFINITIVE | O2 o=DEFINITE>their piano=piano , | S [ eles=they ] | O [ o=it:o+OBJECT ] | V doaram=donate+PAST | R@receiver-after-verb a=to:a uma=INDEFINITE escola=school .
      also:
        - S , L2 V2 O2 , O V R
        - eles doaram o piano a uma escola em vez de o vender.
        - em vez de o vender, eles doaram o piano a uma escola.
    preferring-an-action.1:
      say: S [ eu=i ] | V prefiro=prefer@preference-with(preferir) | Vb andar=walk | L2 a=than:a@fixed-pair(preferir,a) | V2 pegar=take-transport | O2 [ um=INDEFINITE ] ônibus=bus lotado=crowded .
      not: a pegar > de pegar / como pegar @fixed-pair(preferir,a) / a pegando @verb-form-after(a,INFINITIVE)
    preferring-an-action.2:
      say: S [ você=you ] | V prefere=prefer@preference-with(preferir) | Vb picar=chop | O [ as=DEFINITE ] cebolas=onion+PLURAL | L2 ou=or | V2 descascar=peel | O2 [ as=DEFINITE ] batatas=potato+PLURAL ?
      clauses: 2=main
      also: S V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S muitos=many funcionários=employee+PLURAL | V preferem=prefer@preference-with(preferir) | Vb trabalhar=work | P em=at casa=home | L2 a=than:a | V2 ir=go>commute | P2 ao=to:a+DEFINITE escritório=office>commute | T2 todos=all>every os=DEFINITE dias=day+PLURAL .
      also:
        - S V Vb P L2 V2 T2 P2
        - muitos funcionários preferem trabalhar de casa a ir ao escritório todos os dias.
        - muitos funcionários preferem trabalhar de casa a ir todos os dias ao escritório.
      not: trabalhar > trabalhando / trabalham @verb-form-after(preferem,INFINITIVE) / de trabalhar @word-not-needed(de)
    preferring-an-action.4:
      say: S [ nós=we ] | V preferimos=prefer@preference-with(preferir) | Vb perder=lose | O dinheiro=money | L2 a=than:a | V2 enganar=deceive | O2 nossos=our clientes=client+PLURAL .
      not: a enganar > a enganamos @verb-form-after(a,INFINITIVE) / de enganar / enganar @fixed-pair(preferir,a)
    preferring-an-action.5:
      say: S Sara=sara | V prefere=prefer@preference-with(preferir) | Vb resolver=solve | O [ os=DEFINITE ] problemas=problem+PLURAL | L2 a=than:a | V2 reclamar=complain | O2 [ deles=of+they ] .
    story.1:
      say: S um=INDEFINITE renomado=prestigious hospital=hospital do=of+DEFINITE Canadá=canada | V oferece=offer | R a=to:a Sara=sara | O um=INDEFINITE emprego=job bem_remunerado=well-paid como=as diretora=director+FEMININE .
    story.2:
      say: L2 em_vez=instead-of de=of | V2 comemorar=celebrate , | S ela=she | V varre=sweep | O o=DEFINITE terraço=terrace | L3 sem=without | V3 dizer=say | O3 uma=one palavra=word .
    story.3:
      say: X sinceramente=frankly , | V prefiro=prefer+i | Vb atender=treat-medically:atender | O pacientes=patient+PLURAL | L2 a=than:a | V2 passar=spend-time>sit | O2 o=DEFINITE dia=day todo=all | P2 em=in reuniões=meeting+PLURAL .
    story.4:
      say: L então=then | V vamos=go+we>we+IMPERATIVE@suggestion-with(vamos) ficar=stay | P na=in+DEFINITE cidade=town | P2 onde=where-link | S2 você=you | V2 é=be | C2 feliz=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V fica=become:ficar>be | C aliviada=relieved , | L2 e=and | S2 Omar=omar | V2 confessa=confess | L3 que=that-clause , | X3 de_qualquer_forma=anyway , | V3 perdeu=lose+PAST+he | O3 os=DEFINITE passaportes=passport+PLURAL deles=their .
      clauses: 2=main 3=O2
  questions:
    - Por que Sara não quer o emprego? | Ela prefere atender pacientes. | O salário é baixo. | O Canadá é frio demais.
    - O que Omar confessa? | Que perdeu os passaportes. | Que comprou as passagens. | Que tem medo de avião.

in-a-meeting:
  title: Em reunião
  patterns:
    said-or-believed:
      name: O que se diz ou se acredita
      shape:
        - dizem que S V
        - V+-se que S V
      notes: hearsay-with(dizem_que) people-in-general-with(se)
      forms:
        - acreditar → acredita-se que
        - esperar → espera-se que
        - estimar → estima-se que
    recommending-and-insisting:
      name: Recomendar e exigir
      shape: S recomenda que S V
      notes: demand-takes-form(SUBJUNCTIVE) word-needed(que)
      forms:
        - faz → recomendo que faça
        - são → exige que sejam
        - aumenta → exigiram que aumentasse
  sentences:
    said-or-believed.1:
      say: V dizem=say+IMPERSONAL@hearsay-with(dizem_que) | L2 que=that-clause | S2 a=DEFINITE nova=new diretora=director+FEMININE | V2 é=be | C2 muito=very exigente=demanding .
      clauses: 2=O
      also:
        - dizem que a diretora nova é muito exigente.
        - S2 , V L2 V2 C2
        - S2 , V , V2 C2 / S2 V2 C2 , V ~L2
      not: dizem que > dizem de que @word-not-needed(de) / dizem-se que / dizer que @hearsay-with(dizem_que)
    said-or-believed.2:
      say: V espera-se=expect+IMPERSONAL@people-in-general-with(-se) | L2 que=that-clause | S2 nossos=our lucros=profit+PLURAL | V2 aumentem=rise:aumentar+SUBJUNCTIVE | M2 significativamente=significantly | T2 no=in+DEFINITE próximo=next ano=year .
      clauses: 2=O
      also: T2 , V L2 S2 V2 M2 / V L2 (T2 S2) V2 M2 / V L2 S2 V2 T2 M2
      not: aumentem > aumentam / aumentar @verb-form-after(espera-se_que,SUBJUNCTIVE) / aumente @verb-agrees
    said-or-believed.3:
      say: V acredita-se=believe+IMPERSONAL@hearsay-with(acredita-se_que) | L2 que=that-clause | S2 um=INDEFINITE cabo=cable defeituoso=faulty | V2 causou=cause+PAST | O2 o=DEFINITE incêndio=fire-blaze .
      clauses: 2=O
      also: S2 , V , V2 O2 ~L2
      not: acredita-se que > acreditam-se que @word-never-changes(acredita-se) / ele acredita-se que @word-not-needed(ele) / acredita-se @word-needed(que)
    said-or-believed.4:
      say: X@comment-first [ segundo=in-accordance-with:segundo@hearsay-with(segundo) o=DEFINITE noticiário=news:o_noticiário>report-verb ] , | S as=DEFINITE duas=two corporações=corporation+PLURAL | V estariam=be:estar+CONDITIONAL>EVIDENTIAL@hearsay-form planejando=plan-verb+GERUND | O uma=INDEFINITE fusão=merger .
      also: S V O , X / S , X , V O / S V , X , O
    said-or-believed.5:
      say: V estima-se=estimate+IMPERSONAL@hearsay-with(estima-se_que) | L2 que=that-clause | S2 o=DEFINITE projeto=project | V2 levará=take-time:levar+FUTURE | T2@duration-after-verb uma=INDEFINITE década=decade .
      clauses: 2=O
      also: S2 , V , V2 T2 ~L2
    recommending-and-insisting.1:
      say: S [ eu=i ] | V recomendo=recommend | L2 que=that-clause | S2 [ a_senhora=you:a_senhora+POLITE ] | V2 faça=make+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 [ um=INDEFINITE ] backup=backup dos=of+DEFINITE [ seus=your ] dados=data .
      clauses: 2=O
      not: faça > faz / fará / fez @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S a=DEFINITE Sra._Novak=ms-novak | V exige=demand>insist | L2 que=that-clause | S2 todos=all>every os=DEFINITE funcionários=employee+PLURAL | V2 sejam=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 pontuais=punctual .
      clauses: 2=O
      also:
        - a Sra. Novak exige que os funcionários sejam todos pontuais.
        - a Sra. Novak exige que os funcionários todos sejam pontuais.
      not: sejam > são / serão @demand-takes-form(SUBJUNCTIVE) / seja @verb-agrees
    recommending-and-insisting.3:
      say: S [ eu=i ] | V sugiro=suggest | L2 que=that-clause | V2 adiemos=postpone+SUBJUNCTIVE+we@demand-takes-form(SUBJUNCTIVE) | O2 a=DEFINITE campanha=campaign de=of publicidade=advertising | T2 para=for>until a=DEFINITE primavera=spring .
      clauses: 2=O
      also: S V L2 V2 T2 O2
    recommending-and-insisting.4:
      say: S os=DEFINITE trabalhadores=worker+PLURAL | V exigiram=demand+PAST | L2 que=that-clause | S2 a=DEFINITE empresa=company | V2 aumentasse=raise:aumentar+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 os=DEFINITE>their salários=wage+PLURAL .
      clauses: 2=O
      not: aumentasse > aumentou / aumentava / aumentaria @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: S [ a_senhora=you:a_senhora+POLITE ] | V recomenda=recommend | L2 que=that-clause | S2 [ eu=i ] | V2 procure=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 outro=other fornecedor=supplier ?
      clauses: 2=O
    story.1:
      say: V dizem=say+IMPERSONAL | L2 que=that-clause | S2 o=DEFINITE novo=new cliente=client , um=INDEFINITE banqueiro=banker rico=wealthy , | V2 detesta=hate | V2b esperar=wait .
      clauses: 2=O
    story.2:
      say: V faço_questão=insist:fazer_questão+i | L2 de=of que=that-clause | S2 a_senhora=you:a_senhora+POLITE | V2 esteja=be:estar+SUBJUNCTIVE | P2 aqui=here | T2 amanhã=tomorrow | T2b às=at:a+DEFINITE nove=nine em_ponto=precisely:em_ponto .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V chega=arrive | C vinte=twenty minutos=minute+PLURAL atrasada=late>late-adv | L2 e=and | V2 entra=enter , | M2 nervosa=nervously:nervoso , | P2 em=in uma=INDEFINITE sala_de_reuniões=conference-room vazia=empty .
      clauses: 2=main
    story.4:
      say: S nós=we | V perdemos=lose+PAST | O o=DEFINITE cliente=client | M por_minha_causa=because-of+i ?
    story.5:
      say: S ele=he | V é=be>PASSIVE esperado=expect+PARTICIPLE | T às=at:a+DEFINITE dez=ten , | L2 mas=but | S2 eu=i | V2 disse=say+PAST | O2 nove=nine | L3 porque=because | V3 conheço=know-person+i>know+i | M3 bem=well | O3 a_senhora=you:a_senhora+POLITE .
      clauses: 2=main 3=under-2
  questions:
    - De quanto é o atraso de Mia? | Vinte minutos. | Cinco minutos. | Uma hora.
    - Por que o cliente não está lá? | A reunião começa mais tarde. | Ele já foi embora. | Ele perdeu o trem.

two-sides:
  title: Dois lados
  patterns:
    contrasting-facts:
      name: Contrastar dois fatos
      shape:
        - S V , enquanto S V
        - S V , ao_passo_que S V
      notes: whereas-with(enquanto) whereas-with(ao_passo_que) parallel-halves
    despite-obstacles:
      name: O que vale apesar de um obstáculo
      shape:
        - apesar de … , S V
        - S V mesmo_que S V
      notes: despite-with(apesar_de) even-if-with(mesmo_que) verb-form-after(mesmo_que,SUBJUNCTIVE)
      forms:
        - a chuva → apesar da chuva
        - parecem → mesmo que pareçam
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V é=be | C otimista=optimist , | L2 enquanto=while>whereas@whereas-with(enquanto) | S2 sua=his:seu esposa=wife | V2 é=be | C2 pessimista=pessimist .
      also: L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C / S2 V2 C2 , L2 S V C
      not: enquanto > durante @word-for-this-sense(enquanto,durante) / quanto @word-for-this-sense(enquanto,quanto) / apesar @whereas-with(enquanto)
    contrasting-facts.2:
      say: S [ eu=i ] | V gosto=like | O de=of arquitetura=architecture contemporânea=contemporary , | L2 enquanto=while>whereas@whereas-with(enquanto) | S2 meu=my irmão_mais_velho=older-brother | V2 prefere=prefer | O2 castelos=castle+PLURAL medievais=medieval .
      also: L2 S V O , S2 V2 O2 / L2 S2 V2 O2 , S V O / S2 V2 O2 , L2 S V O
    contrasting-facts.3:
      say: S a=DEFINITE população=population urbana=urban | V cresce=grow , | L2 ao_passo_que=whereas@whereas-with(ao_passo_que) | S2 a=DEFINITE [ população=population ] rural=rural | V2 diminui=diminish>shrink .
      also: L2 S V , S2 V2 / L2 S2 V2 , S V / S2 V2 , L2 S V
      not: diminui > diminua / diminuir / diminuindo @verb-form-after(ao_passo_que,INDICATIVE)
    contrasting-facts.4:
      say: S você=you | V tem=have | O [ um=INDEFINITE ] salário=salary fixo=fixed , | L2 enquanto=while>whereas@whereas-with(enquanto) | S2 minha=my renda=income | V2 muda=change-intransitive | T2 todo=all>every mês=month .
      also: L2 S V O , (S2 (V2 T2) / T2 S2 V2) / L2 S2 V2 T2 , S V O / S V O , L2 (T2 S2) V2 / S2 V2 T2 , L2 S V O
      not: enquanto > durante @word-for-this-sense(enquanto,durante) / enquanto de @word-not-needed(de) / em_vez @whereas-with(enquanto)
    contrasting-facts.5:
      say: S [ as=DEFINITE ] corujas=owl+PLURAL | T@frequency-before-verb geralmente=usually | V caçam=hunt | Tb à=at:a+DEFINITE noite=night , | L2 ao_passo_que=whereas@whereas-with(ao_passo_que) | S2 [ as=DEFINITE ] águias=eagle+PLURAL | V2 caçam=hunt | T2 de=in:de dia=daytime .
      also:
        - (T S V / S V T) Tb , L2 S2 V2 T2 / L2 S (T V) Tb , S2 V2 T2
        - S V Tb , T , L2 S2 V2 T2
        - (T S V / S (T V)) Tb , L2 S2 , T2 ~V2
        - S2 V2 T2 , L2 S (T V) Tb / L2 S2 V2 T2 , S (T V) Tb
    despite-obstacles.1:
      say: M apesar=despite@despite-with(apesar_de) da=of+DEFINITE chuva=rain forte=heavy-intense , | S [ ela=she ] | V terminou=finish+PAST | O sua=her:seu primeira=first maratona=marathon .
      also:
        - S V O M / S , M , V O
        - apesar da forte chuva, ela terminou sua primeira maratona.
        - ela terminou sua primeira maratona apesar da forte chuva.
      not: apesar da > apesar a @fixed-pair(apesar,de) / embora da @word-for-this-sense(apesar_de,embora) / apesar do @article-agrees
    despite-obstacles.2:
      say: S [ eu=i ] | V vou=go>FUTURE continuar=continue | Vb escrevendo=write+GERUND , | L2 mesmo_que=even-if@even-if-with(mesmo_que) | S2 ninguém=nobody | V2 publique=publish+SUBJUNCTIVE | O2 meu=my romance=novel .
      also: L2 S2 V2 O2 , S V Vb
      not: publique > publica / publicará / publicando @verb-form-after(mesmo_que,SUBJUNCTIVE)
    despite-obstacles.3:
      say: M apesar=despite@despite-with(apesar_de) da=of+DEFINITE aposentadoria=pension modesta=modest-small , | S [ ele=he ] | T sempre=always | V ajuda=help | O os=DEFINITE>his vizinhos=neighbor+PLURAL | Mb generosamente=generously .
      also:
        - M , S (T V) (O Mb) / S (T V) (O Mb) , M / S , M , T V (O Mb)
        - apesar da modesta aposentadoria, ele sempre ajuda os vizinhos generosamente.
        - apesar da modesta aposentadoria, ele sempre ajuda generosamente os vizinhos.
        - ele sempre ajuda os vizinhos generosamente, apesar da modesta aposentadoria.
        - ele sempre ajuda generosamente os vizinhos, apesar da modesta aposentadoria.
    despite-obstacles.4:
      say: S [ vocês=you-plural ] | V têm=must que=must+PART obedecer=obey | O às=to:a+DEFINITE regras=rule+PLURAL , | L2 mesmo_que=even-if@even-if-with(mesmo_que) | S2 [ elas=they ] | V2 pareçam=seem+SUBJUNCTIVE | C2 absurdas=absurd .
      also: L2 S2 V2 C2 , S V O
      not: pareçam > parecem / parecerão @verb-form-after(mesmo_que,SUBJUNCTIVE) / pareça @verb-agrees
    despite-obstacles.5:
      say: M apesar=despite@despite-with(apesar_de) de=of vários=several contratempos=setback+PLURAL , | S [ nós=we ] | T ainda=still | V estamos=be:estar | C otimistas=optimistic | Mb quanto=about:quanto_a ao=to:a+DEFINITE resultado=outcome .
      also: S (T V) C Mb , M / M , S V T C Mb / S , M , T V C Mb
    story.1:
      say: S Nina=nina | V quer=want | Vb observar=watch:observar | O as=DEFINITE estrelas=star+PLURAL , | L2 enquanto=while>whereas | S2 Leo=leo | V2 quer=want | V2b ficar=stay | P2 ao_lado=next-to da=of+DEFINITE lareira=fireplace .
    story.2:
      say: S eu=i | V vou=go>FUTURE subir=climb>go+up | O o=DEFINITE morro=hill , | L2 mesmo_que=even-if | V2 tenha=must+SUBJUNCTIVE+i que=must+PART ir=go | M2 sozinha=alone .
    story.3:
      say: M apesar=despite do=of+DEFINITE vento=wind gelado=icy , | S Leo=leo | V carrega=carry | O o=DEFINITE telescópio=telescope dela=her | L2 e=and | V2 resmunga=grumble | M2 sem_parar=constantly .
      clauses: 2=main
    story.4:
      say: P no=at+DEFINITE topo=top , | S ele=he | V olha=look | M pelo=through:por+DEFINITE telescópio=telescope | L2 e=and | V2 perde_o_fôlego=gasp | M2 de=of espanto=amazement .
      clauses: 2=main
    story.5:
      say: T duas=two horas=hour+PLURAL depois=later , | S Nina=nina | V quer=want | M desesperadamente=desperately | Vb ir=go | P para=to casa=home , | L2 enquanto=while>whereas | S2 Leo=leo | V2 se=REFLEXIVE recusa=refuse | V2b a=to:a ir_embora=leave:ir_embora .
  questions:
    - O que Leo faz na subida? | Carrega o telescópio. | Canta uma música. | Tira fotos.
    - Quem quer ir para casa no final? | Nina. | Leo. | Os dois.
