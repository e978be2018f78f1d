understatement:
  title: Meias palavras
  patterns:
    double-negative:
      name: Afirmar negando o contrário
      shape:
        - S não é in+C
        - S não deixa de V
      notes: double-negative
      forms:
        - é comum → não é incomum
        - tem mérito → não deixa de ter mérito
    dry-irony:
      name: Falar com ironia fina
      shape:
        - S não V exatamente C
        - S V tudo , menos C
      notes: understatement-with(não_exatamente) understatement-with(tudo_menos)
      forms:
        - era barulhento → era tudo, menos tranquilo
        - não é → não chega a ser
  sentences:
    double-negative.1:
      say: X não=not | V é=be | C incomum=unusual@double-negative | L2 que=that-clause | S2 os=DEFINITE preços=price+PLURAL | V2 oscilem=fluctuate+SUBJUNCTIVE | T2 nesta=at+this época=time:a_época do=of+DEFINITE ano=year .
      clauses: 2=S
      also:
        - T2 , X V C L2 S2 V2 / X V C L2 (T2 S2) V2
        - L2 S2 V2 T2 X V C / X V C , T2 , L2 S2 V2 / X V C L2 V2 S2 T2
        - não é incomum que preços oscilem nesta época do ano.
      not: oscilem > oscilam / oscilar @verb-form-after(não_é_incomum_que,SUBJUNCTIVE) / oscile @verb-agrees
    double-negative.2:
      say: S [ a=DEFINITE ] sua=your proposta=proposal | X não=not | V deixa=fail-to>be@double-negative | Vb de=of ter=have | O mérito=merit , | L2 mas=but | V2 precisa=need | O2 de=of um=INDEFINITE orçamento=budget mais=more realista=realistic .
      clauses: 2=main
      not: deixa de ter > deixa ter @verb-takes-preposition(deixar,de) / deixa de tem @verb-form-after(deixar_de,INFINITIVE) / deixam de ter @verb-agrees
    double-negative.3:
      say: S uma=INDEFINITE reconciliação=reconciliation entre=between as=DEFINITE duas=two famílias=family+PLURAL | X não=not | V é=be | C impossível=impossible@double-negative , | T mesmo=even:mesmo agora=now .
      also: T , (S X V C / X V C S) / S , T , X V C / X V C S , T / X V C , T , S
    double-negative.4:
      say: S [ eu=i ] | X não=not | V posso=can dizer=say | L2 que=that-clause | X2 não=not@double-negative | V2 sinta=feel+SUBJUNCTIVE+i | O2 saudade=nostalgia dos=of+DEFINITE [ meus=my ] tempos=times-period>year de=of estudante=student .
      clauses: 2=O
      also: X V L2 S X2 V2 O2
      not: que não sinta > que sinta não @negation-before-verb / que não sentir / que não sentindo @verb-agrees
    double-negative.5:
      say: S [ nós=we ] | X não=not | V estamos=be:estar | C alheios=unaware@double-negative | M aos=to:a+DEFINITE riscos=risk+PLURAL de=of uma=INDEFINITE jornada=journey tão=so-degree>such árdua=arduous .
      also:
        - nós não estamos alheios aos riscos de uma tão árdua jornada.
        - nós não estamos alheios aos riscos de tão árdua jornada.
        - nós não estamos alheios aos riscos de jornada tão árdua.
    dry-irony.1:
      say: V2@infinitive-first perder=lose+INFINITIVE | O2 três=three guarda-chuvas=umbrella+PLURAL | T2 em=in uma=one semana=week | X não=not | V é=be | Xb exatamente=exactly>hardly-ironic@understatement-with(não_exatamente) | C prova=proof de=of [ uma=INDEFINITE ] memória=memory infalível=infallible .
      clauses: 2=S
      also:
        - X V Xb C V2 O2 T2 / V2 T2 O2 X V Xb C
        - perder três guarda-chuvas em uma semana não é exatamente uma prova de memória infalível.
      not: perder > perdendo / perdido / perde @form-needed(INFINITIVE)
    dry-irony.2:
      say: S nosso=our hotel=hotel , | P entre=between o=DEFINITE aeroporto=airport e=and a=DEFINITE rodovia=highway , | V era=be+IMPERFECT | C tudo=everything>anything-but , menos=less>anything-but@understatement-with(tudo_menos) tranquilo=tranquil .
      also:
        - P , S V C
        - nosso hotel, entre a rodovia e o aeroporto, era tudo, menos tranquilo.
      not: tudo , menos > todo , menos @word-for-this-sense(tudo,todo) / tudo , menor / tudo , sem @fixed-expression(tudo_menos)
    dry-irony.3:
      say: M a_julgar=judging-by pela=by+DEFINITE sua=your mensagem=message , | S [ a=DEFINITE ] concisão=brevity | X não=not | V é=be | Xb exatamente=exactly@understatement-with(não_exatamente) | C [ o=DEFINITE ] seu=your ponto_forte=strong-point .
      also: S X V Xb C , M / S , M , X V Xb C / M , C X V Xb S / M , S X V C , Xb
    dry-irony.4:
      say: S duas=two cenouras=carrot+PLURAL e=and uma=one batata=potato fria=cold | X não=not>not+hardly-ironic | V chegam=reach>hardly-ironic@understatement-with(não_chegar_a_ser) a=to:a ser=be | C um=INDEFINITE jantar=dinner suntuoso=opulent .
      also:
        - uma batata fria e duas cenouras não chegam a ser um jantar suntuoso.
        - duas cenouras e uma batata fria não chegam a ser um suntuoso jantar.
      not: chegam a ser > chegam ser / chegam de ser @verb-takes-preposition(chegar,a) / chegam a sendo @verb-form-after(chegar_a,INFINITIVE)
    dry-irony.5:
      say: S a=DEFINITE explicação=explanation dela=her , | X@aside-after-phrase cheia=full de=of jargão=jargon técnico=technical , | V foi=be+PAST | C tudo=everything>anything-but , menos=less>anything-but@understatement-with(tudo_menos) útil=helpful | R para=for um=INDEFINITE iniciante=beginner .
      also: R , S , X , V C / X , S V C R / S , X , V , R , C
    story.1:
      say: T após=after:após horas=hour+PLURAL de=of trabalho=work-noun meticuloso=painstaking , | S Omar=omar | V serviu=serve+PAST | R a=to:a Sara=sara | O um=INDEFINITE bolo=cake de=of aniversário=birthday completamente=completely preto=black .
    story.2:
      say: X não=not>not+hardly-ironic | V chega=reach>hardly-ironic a=to:a ser=be | C uma=INDEFINITE obra-prima=masterpiece , | L2 mas=but | S2 o=DEFINITE miolo=middle:o_miolo | X2 não=not | V2 é=be | C2 de_todo=wholly>entirely sem=without sabor=flavor .
      clauses: 2=main
    story.3:
      say: M indignado=indignant , | S Omar=omar | V tentou=try+PAST | Vb cortar=cut | O uma=INDEFINITE fatia=slice , | L2 e=and | S2 a=DEFINITE faca=knife | V2 quebrou=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T então=then | S Tom=tom | V chegou=arrive+PAST | M com=with um=INDEFINITE bolo=cake impecável=impeccable , | O2 que=RELATIVE | S2 Sara=sara | V2 tinha=PAST_PERFECT encomendado=order:encomendar+PARTICIPLE | T2 uma=one semana=week antes=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T depois=after de=of dez=ten anos=year+PLURAL de=of casamento=marriage , | X@aside-after-phrase meu=my querido=dear , | S esta=this calamidade=calamity | Xb não=not | V foi=be+PAST | C de_todo=wholly inesperada=unexpected .
  questions:
    - O que aconteceu quando Omar tentou cortar uma fatia? | A faca quebrou. | O prato caiu. | Ele machucou o dedo.
    - Por que Tom levou um bolo? | Sara o tinha encomendado. | Omar tinha pedido ajuda. | Tinha sobrado no restaurante.

speeches:
  title: Discursos
  patterns:
    rhetorical-question:
      name: Fazer uma pergunta que dispensa resposta
      shape:
        - quem de nós nunca V ?
        - de que serve S sem … ?
        - como S poderia V ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Equilibrar dois opostos
      shape:
        - S V … , mas V …
        - S não V para … , mas sim para …
      notes: parallel-halves contrast-with(mas) fixed-pair(não,mas_sim)
  sentences:
    rhetorical-question.1:
      say: S quem=who@rhetorical-question de=of>among nós=we | T nunca=never | V sucumbiu=succumb+PAST | O à=to:a+DEFINITE tentação=temptation | L2 de=of | V2 adiar=postpone | O2 uma=INDEFINITE tarefa=task difícil=difficult ?
      clauses: 2=in-O
      also: quem de nós nunca sucumbiu à tentação de adiar uma difícil tarefa?
      not: nunca sucumbiu > nunca não sucumbiu @single-negative(nunca) / nunca sucumbiram @verb-agrees / nunca sucumbido @form-needed(PAST)
    rhetorical-question.2:
      say: O o=what+PART que=what@rhetorical-question | S a=DEFINITE posteridade=posterity | V pensará=think+FUTURE | M de=of>about nós=we | L2 se=if | V2 esbanjarmos=squander+FUTURE+SUBJUNCTIVE+we | O2 tudo=everything | O3 [ o=DEFINITE ] que=RELATIVE | V3 herdamos=inherit+PAST+we ?
      clauses: 3=in-O2
      also: O V (S M) L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , O (S V M / V (S M))
      not: esbanjarmos > esbanjaremos / esbanjaríamos / esbanjando @subjunctive-for-future(se)
    rhetorical-question.3:
      say: M de=of que=what:que@rhetorical-question | V serve=fit>be+use-benefit | S [ um=INDEFINITE ] grande=great-degree talento=talent | Mb sem=without [ a=DEFINITE ] tenacidade=tenacity | L2 para=so-that:para | V2 terminar=finish | O2 o=DEFINITE trabalho=work-noun ?
      also:
        - Mb L2 V2 O2 , M V S
        - para que serve um grande talento sem a tenacidade de terminar o trabalho?
    rhetorical-question.4:
      say: M como=how@rhetorical-question | S [ eu=i ] | V poderia=can+CONDITIONAL | Vb compactuar=condone | O com=with [ um=INDEFINITE ] comportamento=behavior tão=so-degree>such desumano=callous | L2 e=and | X2 ainda_assim=nevertheless | V2 me=REFLEXIVE>self dizer=say>call-name | C2 médica=doctor+FEMININE ?
      clauses: 2=main
      also:
        - M (S V) Vb O L2 (X2 V2 C2 / V2 C2 X2)
        - como eu poderia compactuar com um tão desumano comportamento e ainda assim me dizer médica?
    rhetorical-question.5:
      say: S [ os_senhores=you-plural:os_senhores+POLITE ] | X realmente=really@rhetorical-question | V acreditam=believe | L2 que=that-clause | S2 [ a=DEFINITE ] água=water limpa=clean | V2 é=be | C2 [ apenas=only:apenas ] uma=INDEFINITE mercadoria=commodity como=like-similar qualquer=any outra=other ?
      clauses: 2=O
      also:
        - (S V X / X S V) L2 S2 V2 C2
        - os senhores realmente acreditam que a água limpa é apenas uma mercadoria como outra qualquer?
        - os senhores acreditam realmente que a água limpa é apenas uma mercadoria como outra qualquer?
      not: acreditam que > acreditam de que @word-not-needed(de) / acredita que @verb-agrees / acreditam @word-needed(que)
    balanced-opposites.1:
      say: S [ a=DEFINITE ] confiança=trust-noun | V se=PASSIVE constrói=build | T ao_longo=along>during de=of muitos=many anos=year+PLURAL , | L2 mas=but | V2 se=PASSIVE perde=lose@parallel-halves | T2 em=in segundos=second-time+PLURAL .
      clauses: 2=main
      also:
        - (S V T / T (S V)) , L2 (V2 T2)
        - a confiança constrói-se ao longo de muitos anos, mas perde-se em segundos.
        - a confiança se constrói ao longo de muitos anos, mas perde-se em segundos.
      not: se perde > se perdem @verb-agrees / se perder / se perdendo @parallel-halves
    balanced-opposites.2:
      say: S a=DEFINITE fama=fame | V é=be | C ruidosa=loud:ruidoso e=and efêmera=ephemeral , | L2 ao_passo_que=whereas@parallel-halves | S2 a=DEFINITE verdadeira=genuine amizade=friendship | V2 é=be | C2 silenciosa=quiet e=and duradoura=lasting .
      also:
        - L2 S V C , S2 V2 C2 / S2 V2 C2 , L2 S V C
        - a fama é ruidosa e efêmera, ao passo que a amizade verdadeira é silenciosa e duradoura.
        - a fama é efêmera e ruidosa, ao passo que a verdadeira amizade é duradoura e silenciosa.
        - a fama é efêmera e ruidosa, ao passo que a amizade verdadeira é duradoura e silenciosa.
        - a fama é efêmera e ruidosa, ao passo que a verdadeira amizade é silenciosa e duradoura.
        - a fama é ruidosa e efêmera, ao passo que a verdadeira amizade é duradoura e silenciosa.
        - a amizade verdadeira é silenciosa e duradoura, ao passo que a fama é ruidosa e efêmera.
        - L2 S2 V2 C2 , S V C
    balanced-opposites.3:
      say: S [ nós=we ] | X não=not | V viemos=come+PAST | L2 para=so-that:para | V2 lamentar=lament | O2 o=DEFINITE passado=past-noun , | L3 mas=but-rather@fixed-pair(não,mas_sim) [ sim=but-rather+PART ] para=so-that:para | V3 preparar=prepare | O3 o=DEFINITE futuro=future .
      clauses: 3=beside-2
      also:
        - S V X L2 V2 O2 , L3 V3 O3
        - nós não viemos lamentar o passado, mas sim preparar o futuro.
        - nós viemos para preparar o futuro, não para lamentar o passado.
      not: mas > mais @word-for-this-sense(mas,mais) / se / ou @fixed-pair(não,mas_sim)
    balanced-opposites.4:
      say: P na=in+DEFINITE solidão=solitude | V aprendi=learn+PAST+i | Vb a=to:a me=REFLEXIVE>self entender=understand , | L2 [ e=and ] | P2 no=in+DEFINITE convívio=companionship:o_convívio | V2 [ aprendi=learn+PAST+i@parallel-halves ] | V2b a=to:a entender=understand | O2 os=DEFINITE outros=other .
      clauses: 2=main
      also: (P V Vb / V (Vb P)) , L2 (P2 V2 V2b O2 / V2 (V2b-O2 P2))
    balanced-opposites.5:
      say: T a=at:a>with cada=every novo=new amigo=friend , | S nossas=our tristezas=sorrow+PLURAL | V diminuem=diminish | L2 e=and | S2 nossas=our alegrias=joy+PLURAL | V2 se=REFLEXIVE multiplicam=multiply@parallel-halves .
      clauses: 2=main
      also:
        - T , (S V) L2 (S2 V2) / S V L2 S2 V2 T / T , S2 V2 L2 S V
        - a cada amigo novo, nossas tristezas diminuem e nossas alegrias se multiplicam.
        - S2 V2 L2 S V T
        - a cada novo amigo, nossas tristezas diminuem e nossas alegrias multiplicam-se.
      not: multiplicam > multiplica @verb-agrees / multiplicar / multiplicando @parallel-halves
    story.1:
      say: S a=DEFINITE prefeitura=town:a_prefeitura | V planejava=plan-verb+IMPERFECT | Vb demolir=demolish | O a=DEFINITE velha=old ponte=bridge abandonada=derelict , | L2 por_isso=so | S2 o=DEFINITE Sr._Silva=mr-silva | V2 se=REFLEXIVE levantou=stand-up+PAST | L3 para=so-that:para | V3 falar=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S qual=which dos=of+DEFINITE senhores=you-plural:os_senhores+POLITE | X não=not | V aprendeu=learn+PAST | Vb a=to:a pescar=fish-verb | P naquela=on+that ponte=bridge | T quando=when-link>as criança=child ?
    story.3:
      say: S ela=she>it | O nos=we+OBJECT | V sustentou=support:sustentar+PAST | T em=in nossa=our juventude=youth , | L2 e=and | S2 nós=we | V2 devemos=must:dever sustentá-la=support:sustentar+it | T2 em=in sua=its velhice=old-age .
      clauses: 2=main
    story.4:
      say: T após=after:após aplausos=applause estrondosos=resounding , | S alguém=someone | V perguntou=ask+PAST | T2 quanto_tempo=how-long | V2 levaria=take-time:levar+CONDITIONAL | L3 para=so-that:para | V3 planejar=plan-verb | O3 os=DEFINITE reparos=repair-noun+PLURAL .
      clauses: 2=O 3=under-2
    story.5:
      say: S o=DEFINITE Sr._Silva=mr-silva | V tirou=take:tirar+PAST | P da=from+DEFINITE pasta=bag:a_pasta | O os=DEFINITE minuciosos=meticulous desenhos_técnicos=technical-drawing+PLURAL | O2 que=RELATIVE | V2 havia=PAST_PERFECT+he terminado=finish+PARTICIPLE | T2 vinte=twenty anos=year+PLURAL antes=earlier .
      clauses: 2=in-O
  questions:
    - Que lembrança o Sr. Silva despertou nos ouvintes? | A de aprender a pescar. | A de ir a pé para a escola. | A de uma grande enchente.
    - O que havia na pasta dele? | Desenhos para os reparos. | Fotos da esposa. | Uma pedra da ponte.

contracts:
  title: Contratos
  patterns:
    rights-and-duties:
      name: Estabelecer direitos e deveres
      shape:
        - S tem o direito de V
        - S é obrigado a V
        - S deverá V
      notes: formal-right-with(ter_o_direito_de) formal-duty-with(ser_obrigado_a) formal-duty-with(dever)
      forms:
        - pode usar → tem o direito de usar
        - tem que pagar → é obrigado a pagar
    remote-condition:
      name: Prever um caso improvável
      shape:
        - caso S V , S V+rá
        - na hipótese de … , S V+rá
      notes: remote-condition-with(caso) verb-form-after(caso,SUBJUNCTIVE) remote-condition-with(na_hipótese_de)
      forms:
        - se surgir → caso surja
        - se desistissem → se viessem a desistir
  sentences:
    rights-and-duties.1:
      say: S o=DEFINITE locatário=tenant | V tem=have>be | O [ o=DEFINITE ] direito=right-entitlement>entitled@formal-right-with(ter_o_direito_de) | L2 de=of | V2 usar=use | O2 o=DEFINITE jardim=garden | L3 e=and | V3 é=be | C3 obrigado=obliged@formal-duty-with(ser_obrigado_a) | V3b a=to:a conservá-lo=maintain+it .
      clauses: 2=in-O 3=main
      not: obrigado a > obrigado de / obrigado @fixed-pair(obrigado,a) / obrigada a @adjective-agrees
    rights-and-duties.2:
      say: S todos=all os=DEFINITE funcionários=employee+PLURAL | V são=be | C obrigados=obliged>require@formal-duty-with(ser_obrigado_a) | Vb a=to:a observar=adhere | O as=DEFINITE rigorosas=stringent normas=rule:a_norma+PLURAL de=of segurança=safety do=of+DEFINITE laboratório=laboratory .
      also:
        - todos os funcionários são obrigados a observar as normas rigorosas de segurança do laboratório.
        - todos os funcionários são obrigados a observar as normas de segurança rigorosas do laboratório.
        - os funcionários são todos obrigados a observar as rigorosas normas de segurança do laboratório.
        - os funcionários todos são obrigados a observar as rigorosas normas de segurança do laboratório.
      not: são obrigados > são obrigado @adjective-agrees / é obrigados @verb-agrees / têm obrigados @formal-duty-with(ser_obrigado_a)
    rights-and-duties.3:
      say: S o=DEFINITE contrato=contract | V estipula=stipulate | L2 que=that-clause | V2 devemos=must:dever+we@formal-duty-with(dever) pagar=pay | O2 cada=every fatura=invoice | T2 no_prazo=within:no_prazo_de de=of trinta=thirty dias=day+PLURAL .
      clauses: 2=O
      also:
        - S V L2 (T2 V2) O2
        - S V L2 V2 T2 O2
    rights-and-duties.4:
      say: M como=as única=sole beneficiária=beneficiary+FEMININE , | S [ a_senhora=you:a_senhora+POLITE ] | V tem=have | O [ o=DEFINITE ] direito=right-entitlement@formal-right-with(ter_o_direito_de) | L2 de=of | V2 aceitar=accept ou=or recusar=refuse | O2 a=DEFINITE herança=inheritance .
      clauses: 2=in-O
      also:
        - S , M , V O L2 V2 O2 / S V O L2 V2 O2 , M / S V , M , O L2 V2 O2
        - como beneficiária única, a senhora tem o direito de aceitar ou recusar a herança.
        - como única beneficiária, a senhora tem o direito de recusar ou aceitar a herança.
    rights-and-duties.5:
      say: S todo=all>every participante=participant | V tem=have | O direito=right-entitlement@formal-right-with(ter_direito_a) ao=to:a+DEFINITE anonimato=anonymity , | O2 que=RELATIVE | S2 os=DEFINITE pesquisadores=researcher+PLURAL | V2 têm=have | O2b o=DEFINITE dever=duty@formal-duty-with(ter_o_dever_de) | V2b de=of proteger=protect .
      clauses: 2=in-O
      not: ao > pelo / no @fixed-pair(direito,a) / à @article-agrees
    remote-condition.1:
      say: L2 caso=if:caso@remote-condition-with(caso) | S2 qualquer=any das=of+DEFINITE partes=party-contract+PLURAL | V2 deixe=fail-to+SUBJUNCTIVE | V2b de=of cumprir=fulfill | O2 suas=its obrigações=obligation+PLURAL contratuais=contractual , | S o=DEFINITE acordo=agreement | V será=be+FUTURE>PASSIVE+FUTURE | Vb rescindido=end-verb:rescindir+PARTICIPLE | T imediatamente=immediately .
      also: L2 S2 V2 V2b O2 , S V T Vb / S V (T Vb) L2 S2 V2 V2b O2
      not: deixe > deixa / deixar / deixará @form-of-word(deixar,deixe)
    remote-condition.2:
      say: L2 caso=if:caso@remote-condition-with(caso) | S2 [ o_senhor=you:o_senhor+POLITE ] | X2 não=not>not+fail-to | V2 quite=repay+SUBJUNCTIVE | O2 o=DEFINITE empréstimo=loan | T2 no_prazo=on-time:no_prazo , | V@verb-before-new-subject incidirão=accrue+FUTURE | S juros=interest-money adicionais=additional .
      also: L2 S2 X2 V2 (O2 T2) , (V S) / (V S) L2 S2 X2 V2 (O2 T2)
      not: quite > quita / quitará / quitou @verb-form-after(caso,SUBJUNCTIVE)
    remote-condition.3:
      say: M na=in+DEFINITE improvável=unlikely hipótese=hypothesis>case@remote-condition-with(na_hipótese_de) de=of litígio=dispute , | S um=INDEFINITE especialista=expert independente=independent | V fará=do+FUTURE>mediate | O a=DEFINITE mediação=mediate+VERBAL_NOUN .
      also:
        - S V O M / S , M , V O
        - na hipótese improvável de litígio, um especialista independente fará a mediação.
        - um especialista independente fará a mediação na hipótese improvável de litígio.
    remote-condition.4:
      say: L2 caso=if:caso@remote-condition-with(caso) | V2@verb-before-new-subject surja=arise+SUBJUNCTIVE | S2 qualquer=any dúvida=doubt-noun | M2 sobre=about a=DEFINITE autenticidade=authenticity do=of+DEFINITE quadro=painting , | V reembolsaremos=refund-verb+FUTURE+we | O o=DEFINITE valor=value>price integral=whole:integral .
      also:
        - L2 S2 (V2 M2) , V O / V O L2 (V2 S2 M2 / S2 (V2 M2))
        - caso surja dúvida sobre a autenticidade do quadro, reembolsaremos o valor integral.
        - reembolsaremos o valor integral caso surja dúvida sobre a autenticidade do quadro.
      not: surja > surge / surgirá @verb-form-after(caso,SUBJUNCTIVE) / surjam @verb-agrees
    remote-condition.5:
      say: L2 se=if | S2 os=DEFINITE compradores=buyer+PLURAL | V2 viessem=come+PAST+SUBJUNCTIVE>SUBJUNCTIVE@remote-condition-with(se_viessem_a) a=to:a desistir=withdraw | O2 do=from+DEFINITE negócio=sale:o_negócio , | V perderiam=forfeit+CONDITIONAL+they | M irrevogavelmente=irrevocably | O o=DEFINITE>their sinal=deposit .
      also:
        - L2 S2 V2 O2 , V O M / S2 V (M O) L2 V2 O2 / L2 V2 O2 , S2 V (M O)
        - S2 , L2 V2 O2 , V (M O)
    story.1:
      say: L2 antes=before de=of | V2 deixar=leave-behind | O2 o=DEFINITE>his gato=cat | M2 com=with Mia=mia , | S o=DEFINITE Sr._Silva=mr-silva | R lhe=she+OBJECT | V entregou=hand-verb+PAST | O um=INDEFINITE contrato=contract detalhado=detailed .
    story.2:
      say: S o=DEFINITE gato=cat | V tem=have>be | O direito=right-entitlement>entitled ao=to:a+DEFINITE sofá=sofa , | L2 e=and | S2 a_senhora=you:a_senhora+POLITE | V2 fica=stay>be | C2 obrigada=obliged | V2b a=to:a servir=serve | O2 o=DEFINITE café_da_manhã=breakfast | T2 às=at:a+DEFINITE cinco=five .
      clauses: 2=main
    story.3:
      say: L2 caso=if:caso | S2 a_senhora=you:a_senhora+POLITE | X2 não=not>not+fail-to | V2 acorde=wake-up+SUBJUNCTIVE , | S o=DEFINITE gato=cat | V expressará=express+FUTURE | O sua=its queixa=grievance | M sem=without demora=delay:a_demora .
    story.4:
      say: S Mia=mia | V obedeceu=obey+PAST | M à_risca=diligently:à_risca | L2 e=and , | T2 durante=during>for uma=one semana=week inteira=whole , | X2 não=not>not+never | V2 chegou=arrive+PAST>be | C2 atrasada=late | T2b nenhuma=none>never vez=time-occasion>never .
      clauses: 2=main
    story.5:
      say: L2 quando=when-link | S2 o=DEFINITE Sr._Silva=mr-silva | V2 voltou=return+PAST , | S os=DEFINITE clientes=client+PLURAL dela=her , atônitos=astonished , | V imploraram=beg+PAST | L3 que=that-clause | S3 ele=he | V3 prorrogasse=prolong+PAST+SUBJUNCTIVE | O3 o=DEFINITE contrato=contract .
      clauses: 3=O
  questions:
    - O que o contrato obrigava Mia a fazer? | Servir o café da manhã às cinco. | Regar o jardim. | Ligar todas as noites.
    - Por que os clientes queriam que o contrato continuasse? | Mia finalmente era pontual. | Mia tinha baixado os preços. | Eles gostavam de brincar com o gato.

research:
  title: Pesquisa
  patterns:
    to-what-extent:
      name: Dizer até que ponto algo é verdade
      shape:
        - S V até que ponto S V
        - em que medida S V ?
        - S V na medida em que S V
      notes: extent-with(até_que_ponto) extent-with(em_que_medida) extent-with(na_medida_em_que)
    denying-an-inference:
      name: Rejeitar uma conclusão precipitada
      shape:
        - S não significa que S V
        - o fato de S V não prova que S V
      notes: deny-inference-with(não_significa_que) subjunctive-for-unreal
      forms:
        - causa → não significa que cause
        - está → não significa que esteja
  sentences:
    to-what-extent.1:
      say: S o=DEFINITE estudo=study-noun | V examina=examine | M2 em=in que=which:que medida=extent@extent-with(em_que_medida) | S2 a=DEFINITE falta=lack-noun de=of sono=sleep-noun | V2 afeta=affect | O2 a=DEFINITE capacidade=ability cognitiva=cognitive .
      clauses: 2=O
      not: em que medida > em quem medida / em medida que / que medida @fixed-expression(em_que_medida)
    to-what-extent.2:
      say: S [ nós=we ] | T ainda=yet | X não=not | V sabemos=know | M2 até=until>to que=which:que ponto=extent:o_ponto@extent-with(até_que_ponto) | S2 o=DEFINITE ruído=noise:o_ruído | V2 dificulta=hinder | O2 a=DEFINITE comunicação=communication entre=between [ as=DEFINITE ] baleias=whale+PLURAL .
      clauses: 2=O
      also:
        - S X V T M2 S2 V2 O2 / M2 S2 V2 O2 , S T X V
        - nós ainda não sabemos quanto o ruído dificulta a comunicação entre as baleias.
      not: até que ponto > até ponto que / até quanto ponto / que ponto @fixed-expression(até_que_ponto)
    to-what-extent.3:
      say: S uma=INDEFINITE hipótese=hypothesis | X só=only | V é=be | C útil=useful | L2 na=in+DEFINITE medida=extent@extent-with(na_medida_em_que) em=in que=that-clause | V2 pode=can ser=be>PASSIVE testada=test-verb+PARTICIPLE .
      also: S V C X L2 V2 / X L2 V2 , S V C
      not: medida em que > medida que / medida de que / medida em qual @fixed-expression(na_medida_em_que)
    to-what-extent.4:
      say: S [ eu=i ] | V tinha=PAST_PERFECT subestimado=underestimate+PARTICIPLE | M2 [ o=DEFINITE ] quanto=how-much>how-much+degree@extent-with(o_quanto) | S2 meus=my [ próprios=own ] preconceitos=preconception+PLURAL | V2 podiam=can+IMPERFECT distorcer=skew | O2 os=DEFINITE resultados=result+PLURAL .
      clauses: 2=O
    to-what-extent.5:
      say: M até=until>to que=which:que ponto=extent:o_ponto@extent-with(até_que_ponto) | S a=DEFINITE exatidão=accuracy das=of+DEFINITE suas=your previsões=forecast+PLURAL | V depende=depend | O de=of dados=data meteorológicos=meteorological locais=local ?
      also: S V (M O) / S , M V O
    denying-an-inference.1:
      say: S [ uma=INDEFINITE ] correlação=correlation entre=between duas=two coisas=thing+PLURAL | X não=not | V significa=mean@deny-inference-with(não_significa_que) | L2 que=that-clause | S2 uma=one | V2 cause=cause+SUBJUNCTIVE | O2 a=DEFINITE outra=other .
      clauses: 2=O
      also:
        - a correlação entre duas coisas não significa que uma cause outra.
        - uma correlação entre duas coisas não significa que uma cause outra.
      not: significa que > significa de que @word-not-needed(de) / significam que @verb-agrees / significa @word-needed(que)
    denying-an-inference.2:
      say: S o=DEFINITE fato=fact>because | L2 de=of | S2 um=INDEFINITE professor=professor eminente=eminent | V2 apoiar=support+INFINITIVE | O2 uma=INDEFINITE teoria=theory | X não=not | V significa=mean@deny-inference-with(não_significa_que) | L3 que=that-clause | S3 [ ela=she>it ] | V3 esteja=be:estar+SUBJUNCTIVE | C3 correta=correct .
      clauses: 2=in-S 3=O
      also: o fato de um eminente professor apoiar uma teoria não significa que ela esteja correta.
      not: apoiar > apoia / apoie / apoiando @verb-form-after(o_fato_de,INFINITIVE)
    denying-an-inference.3:
      say: S a=DEFINITE mudança=change-noun | V é=be | C quase=almost imperceptível=imperceptible , | L2 mas=but | S2 [ isso=that:isso ] | X2 não=not | V2 quer_dizer=mean:querer_dizer>follow-logically@deny-inference-with(não_quer_dizer_que) | L3 que=that-clause | V3 possamos=can+SUBJUNCTIVE+we ignorá-la=ignore+it .
      clauses: 2=main 3=O2
    denying-an-inference.4:
      say: V2@infinitive-first encontrar=find+INFINITIVE | O2 estes=this artefatos=artifact+PLURAL | P2 aqui=here | X não=not | V prova=prove@deny-inference-with(não_prova_que) | L3 que=that-clause | S3 [ eles=they ] | V3 tenham=PERFECT+SUBJUNCTIVE sido=be+PARTICIPLE>PASSIVE feitos=make+PARTICIPLE | P3 aqui=here .
      clauses: 2=S 3=O
      also: V2 P2 O2 X V L3 S3 V3 P3
      not: sido feitos > sido feito @word-agrees-with(feitos,artefatos) / ser feitos @verb-form-after(tenham,PARTICIPLE) / feitos @word-needed(sido)
    denying-an-inference.5:
      say: X não=not | V se=one-general:se pode=can concluir=conclude@deny-inference-with(não_se_pode_concluir_que) , | M a_partir=from:a_partir_de de=of evidências=evidence+PLURAL tão=so-degree>such escassas=meager , | L2 que=that-clause | S2 este=this aditivo_alimentar=food-additive | V2 seja=be+SUBJUNCTIVE | C2 inofensivo=harmless .
      clauses: 2=O
      also:
        - M , X V L2 S2 V2 C2 / X V L2 S2 V2 C2 M
        - não pode se concluir, a partir de evidências tão escassas, que este aditivo alimentar seja inofensivo.
        - não se pode concluir, a partir de tão escassas evidências, que este aditivo alimentar seja inofensivo.
        - a partir de tão escassas evidências, não se pode concluir que este aditivo alimentar seja inofensivo.
        - não se pode, a partir de evidências tão escassas, concluir que este aditivo alimentar seja inofensivo.
    story.1:
      say: S Nina=nina | V estava=be:estar+IMPERFECT>PROGRESSIVE medindo=measure+GERUND | M2 até=until>to que=which:que ponto=extent:o_ponto | S2 a=DEFINITE cor=color | V2 influencia=influence-verb | O2 o=DEFINITE comportamento=behavior das=of+DEFINITE abelhas=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: S os=DEFINITE>her resultados=result+PLURAL | V pareciam=seem+IMPERFECT | C inequívocos=unequivocal , | L2 já_que=because:já_que | S2 quase=almost todas=all>every as=DEFINITE abelhas=bee+PLURAL | V2 voavam=fly+IMPERFECT | P2 para=to as=DEFINITE flores=flower+PLURAL azuis=blue ao_lado=next-to da=of+DEFINITE cerca=fence de=of Sara=sara .
    story.3:
      say: S o=DEFINITE fato=fact | L2 de=of | S2 elas=they | V2 se=REFLEXIVE reunirem=gather+INFINITIVE | P2 ali=there:ali | X não=not | V prova=prove | L3 que=that-clause | V3 prefiram=prefer+SUBJUNCTIVE+they | O3 o=DEFINITE azul=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V descobriu-se=discover+PAST+IMPERSONAL>turn-out | L2 que=that-clause | S2 a=DEFINITE filhinha=daughter+small de=of Sara=sara | V2 vinha=come+IMPERFECT>PROGRESSIVE servindo=serve+GERUND | O2 água=water com=with açúcar=sugar | R2 para=to as=DEFINITE abelhas=bee+PLURAL | M2 às_escondidas=surreptitiously .
      clauses: 2=O
    story.5:
      say: S Nina=nina | V reviu=revise+PAST | O sua=her:seu metodologia=methodology | L2 e=and , | P2 no=in+DEFINITE artigo=article publicado=publish+PARTICIPLE , | V2 agradeceu=thank+PAST | R2 à=to:a+DEFINITE sua=her:seu mais=more>most jovem=young colega=colleague .
      clauses: 2=main
  questions:
    - Por que as abelhas se reuniam perto da cerca? | Uma criança lhes dava água com açúcar. | Elas preferiam flores azuis. | Ali não ventava.
    - A quem Nina agradeceu no artigo? | À filha de Sara. | Ao professor dela. | Ao Sr. Silva.

diplomacy:
  title: Diplomacia
  patterns:
    softened-disagreement:
      name: Discordar com delicadeza
      shape:
        - eu me pergunto se S não V+ria C
        - … , mas será_que S não V+ria ?
        - talvez S V , mas …
      notes: soften-with(eu_me_pergunto_se) soften-with(será_que) soften-with(talvez)
      forms:
        - é → não seria
        - estou enganado → talvez eu esteja enganado
    tactful-refusal:
      name: Recusar com tato
      shape:
        - embora S V , infelizmente S não V
        - lamentamos não V
        - S V+ria com_prazer , mas …
      notes: tactful-refusal-with(infelizmente) tactful-refusal-with(lamentar) although-with(embora)
      forms: não podemos → não estamos em condições de
  sentences:
    softened-disagreement.1:
      say: X com_todo_o_respeito=with-all-due-respect , | S [ eu=i ] | V me=REFLEXIVE pergunto=wonder@soften-with(eu_me_pergunto_se) | L2 se=whether | S2 essa=this:esse tática=tactic | X2 [ não=not ] | V2 seria=be+CONDITIONAL>may+be | C2 um_tanto=somewhat contraproducente=counterproductive .
      clauses: 2=O
      also:
        - S V , X , L2 S2 X2 V2 C2 / S V L2 S2 X2 V2 C2 , X / X , S V L2 X2 V2 (S2 C2)
        - com todo o respeito, eu pergunto-me se essa tática não seria um tanto contraproducente.
      not: pergunto se > pergunto que @indirect-question-with(se) / peço se @word-for-this-sense(perguntar,pedir) / pergunta se @verb-agrees
    softened-disagreement.2:
      say: S [ eu=i ] | V entendo=understand | O [ a=DEFINITE ] sua=your frustração=frustration , | L2 mas=but | X2 não=not | V2 tenho=have+i>be+i | O2 certeza=certain:a_certeza@soften-with(não_tenho_certeza) | L3 [ de=of ] que=that-clause | S3 ele=he | V3 tenha=PERFECT+SUBJUNCTIVE agido=act+PARTICIPLE | M3 por=because-of:por maldade=malice .
      clauses: 2=main 3=O2b
      also: V O , L2 S X2 V2 O2 L3 S3 V3 M3
    softened-disagreement.3:
      say: S você=you | X [ até=even:até>quite-possibly ] | V pode=may | Vb estar=be:estar | C certo=right-person , | L2 mas=but | X2@question-particle-first(será_que) [ será_que=QUESTION@soften-with(será_que) ] | S2 um=INDEFINITE tom=tone mais=more conciliador=conciliatory | X2b não=not | O2 [ nos=we+OBJECT ] | V2 ajudaria=help+CONDITIONAL | M2 mais=more ?
      clauses: 2=main
      also:
        - S V X Vb C , L2 X2 S2 X2b O2 V2 M2 / S (X V) Vb C , L2 X2 X2b O2 V2 M2 S2
        - S V Vb X C , L2 X2 S2 X2b O2 V2 M2
      not: ajudaria > ajudasse / ajude @form-needed(CONDITIONAL) / ajudaríamos @verb-agrees
    softened-disagreement.4:
      say: S [ nós=we ] | V vemos=see | O a=DEFINITE questão=matter | M de=of maneira=way>differently ligeiramente=slightly@soften-with(ligeiramente) diferente=different>differently , | L2 pois=because:pois | S2 [ a=DEFINITE ] rentabilidade=profitability | X2 não=not | V2 é=be | C2 [ a=DEFINITE ] nossa=our única=sole preocupação=concern .
      also: S V (M O) , L2 (S2 X2 V2 C2 / C2 X2 V2 S2)
    softened-disagreement.5:
      say: X talvez=perhaps@soften-with(talvez) | S [ eu=i ] | V esteja=be:estar+SUBJUNCTIVE | C enganado=mistaken , | L2 mas=but | S2 esses=this:esse números=figure-number+PLURAL | X2 não=not | V2 parecem=seem | V2b corroborar=substantiate | O2 [ a=DEFINITE ] sua=your afirmação=claim-noun .
      clauses: 2=main
      also: (X S) V C , L2 S2 (X2 V2) V2b O2
      not: esteja > estar / estarei @verb-form-after(talvez,SUBJUNCTIVE) / estejam @verb-agrees
    tactful-refusal.1:
      say: L2 embora=although | S2 [ eu=i ] | V2 aprecie=appreciate+SUBJUNCTIVE | O2 sua=your generosa=generous proposta=proposition , | X infelizmente=unfortunately>unfortunately+regret@tactful-refusal-with(infelizmente) | V terei=must+FUTURE+i que=must+PART recusar=decline .
      also:
        - L2 S2 V2 O2 , V , X / L2 V2 O2 , (X S2) V / (X S2) V , L2 V2 O2 / X V , L2 S2 V2 O2
        - embora eu aprecie sua proposta generosa, infelizmente terei que recusar.
        - infelizmente terei que recusar, embora eu aprecie sua proposta generosa.
        - embora eu aprecie sua generosa proposta, terei, infelizmente, que recusar.
      not: aprecie > aprecio / apreciar / apreciaria @verb-form-after(embora,SUBJUNCTIVE)
    tactful-refusal.2:
      say: V lamentamos=regret+we@tactful-refusal-with(lamentamos) | X2 não=not | V2 estar=be:estar | C2 em_condições=able:em_condições_de | V2b de=of subsidiar=subsidize | O2 [ o=DEFINITE ] seu=your festival=festival | T2 este=this ano=year .
      clauses: 2=O
      also: (T2 V) X2 V2 C2 V2b O2 / V X2 V2 (T2 C2 V2b / C2 V2b T2) O2
      not: não estar > estar não @negation-before-verb / não estando @verb-form-after(lamentamos,INFINITIVE) / não ser @word-for-this-sense(estar,ser)
    tactful-refusal.3:
      say: V fico=become:ficar+i>be+i | C comovida=touched | M com=with a=DEFINITE confiança=trust-noun de=of vocês=you-plural>your , | L2 mas=but | V2 preferiria=prefer+CONDITIONAL+i@soften-with(preferiria) | X2 não=not | V2b atuar=act:atuar | C2 como=as intermediária=intermediary+FEMININE .
      clauses: 2=main
    tactful-refusal.4:
      say: S [ eu=i ] | V editaria=edit+CONDITIONAL | O a=DEFINITE antologia=anthology | M com_prazer=gladly , | L2 mas=but | X2 infelizmente=unfortunately@tactful-refusal-with(infelizmente) | S2 minha=my agenda=schedule:a_agenda | V2 está=be:estar | C2 cheia=full .
      clauses: 2=main
      also: (S V (O M) / (M S) V O) , L2 ((X2 S2) V2 C2 / S2 V2 (C2 X2))
    tactful-refusal.5:
      say: L2 embora=although | X2 não=not | V2 sejamos=be+SUBJUNCTIVE+we | C2 avessos=averse | M2 a=to:a [ uma=INDEFINITE ] futura=future-adj colaboração=collaboration , | X infelizmente=unfortunately@tactful-refusal-with(infelizmente) | Xb não=not | V podemos=can+we | Vb aceitar=accept | O essas=this:esse condições=terms .
      also:
        - X Xb V Vb O , L2 X2 V2 C2 M2 / L2 X2 V2 C2 M2 , Xb V (X Vb-O)
        - embora não sejamos avessos a uma colaboração futura, infelizmente não podemos aceitar essas condições.
        - infelizmente não podemos aceitar essas condições, embora não sejamos avessos a uma colaboração futura.
        - L2 X2 V2 C2 M2 , Xb V Vb O , X
      not: sejamos > somos / seremos / sermos @verb-form-after(embora,SUBJUNCTIVE)
    story.1:
      say: S Omar=omar , | S2 que=RELATIVE | V2 se=REFLEXIVE>self considerava=consider-regard+IMPERFECT | C2 um=INDEFINITE virtuose=virtuoso do=of+DEFINITE violão=guitar , | V ofereceu-se=offer+PAST+REFLEXIVE | Vb para=to tocar=play-music | T todas=all>every as=DEFINITE noites=evening+PLURAL | P no=in+DEFINITE restaurante=restaurant de=of Tom=tom .
      clauses: 2=in-S
    story.2:
      say: L2 por_mais_que=although:por_mais_que | S2 eu=i | V2 valorize=value-verb+SUBJUNCTIVE | O2 sua=your oferta=offer-noun , | X não=not | V poderia=can+CONDITIONAL+i privar=deprive | O sua=your família=family | Ob da=of+DEFINITE sua=your companhia=companionship .
    story.3:
      say: V é=be | C muito=very atencioso=thoughtful | M da=of+DEFINITE sua=your>you parte=part , | L2 mas=but | X2 talvez=perhaps | S2 você=you | V2 superestime=overestimate+SUBJUNCTIVE | M2 ligeiramente=slightly | O2 o=DEFINITE nosso=our sacrifício=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T finalmente=finally | V confessou=confess+PAST | L2 que=that-clause , | T2 certa_vez=once:certa_vez , | S2 as=DEFINITE canções=song+PLURAL melancólicas=melancholy de=of Omar=omar | V2 tinham=PAST_PERFECT feito=make+PARTICIPLE>CAUSATIVE | O2 dois=two clientes=customer+PLURAL | V2b chorar=cry .
      clauses: 2=O
    story.5:
      say: T agora=now | S Omar=omar | X só=only | V toca=play-music | Tb na=at+DEFINITE hora_de_fechar=closing-time , | L2 e=and | S2 os=DEFINITE clientes=guest:o_cliente+PLURAL | V2 se=REFLEXIVE dispersam=disperse | T2 em=in>within poucos=few minutos=minute+PLURAL .
      clauses: 2=main
  questions:
    - Por que Tom recusou no início? | As canções de Omar tinham feito clientes chorar. | Omar queria dinheiro demais. | O restaurante era pequeno demais.
    - Quando Omar toca agora? | Na hora de fechar. | No almoço. | Só em aniversários.

literature:
  title: Literatura
  patterns:
    setting-a-scene:
      name: Compor um cenário
      shape:
        - S V+ava P , e S V+ava P
        - P V S
      notes: imperfective-for-ongoing place-first new-subject-last
      forms:
        - cintilar → cintilava
        - erguer-se → erguia-se
    foreshadowing:
      name: Insinuar o que está por vir
      shape:
        - mal sabia S que S V+ria
        - anos depois , S V+ria
      notes: foreshadow-with(-ria) fixed-expression(mal_sabia)
      forms:
        - mudar → mudaria
        - ser → seria
  sentences:
    setting-a-scene.1:
      say: S o=DEFINITE lago=lake | V cintilava=shimmer+IMPERFECT@imperfective-for-ongoing | P ao=in:a+DEFINITE luar=moonlight , | L2 e=and | S2 um=INDEFINITE sino=bell distante=distant | V2 ecoava=echo-verb+IMPERFECT | P2 pelo=through:por+DEFINITE vale=valley .
      clauses: 2=main
      also:
        - (S V P / P (S V)) , L2 (S2 V2 P2 / P2 (S2 V2) / V2 P2 S2) / S2 V2 P2 , L2 S V P
        - o lago cintilava ao luar, e um distante sino ecoava pelo vale.
        - o lago cintilava ao luar, e pelo vale ecoava um distante sino.
      not: ecoava > ecoavam @verb-agrees / ecoasse / ecoar @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P no=at+DEFINITE fundo=bottom>end do=of+DEFINITE pomar=orchard | V@verb-before-new-subject erguia-se=stand:erguer-se+IMPERFECT@literary-form(erguia-se) | S@new-subject-last uma=INDEFINITE casa=house austera=austere , com=with uma=INDEFINITE escada=staircase bamba=rickety de_madeira=wooden .
      also:
        - S V P / V P S / P , S V
        - no fundo do pomar erguia-se uma casa austera, com uma escada de madeira bamba.
        - no fundo do pomar erguia-se uma casa austera, com uma bamba escada de madeira.
        - no fundo do pomar erguia-se uma austera casa, com uma escada bamba de madeira.
        - uma casa austera com uma escada de madeira bamba erguia-se no fundo do pomar.
      not: erguia-se > erguia @reflexive-verb(se) / erguiam-se @verb-agrees / erguer-se @form-needed(IMPERFECT)
    setting-a-scene.3:
      say: P lá_fora=outside-adv | V@verb-before-new-subject soprava=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last um=INDEFINITE vendaval=gale , | L2 enquanto=while | P2 lá_dentro=inside-adv | S2 os=DEFINITE viajantes=traveler+PLURAL | V2 se=REFLEXIVE amontoavam=huddle+IMPERFECT | P2b em_volta=around de=of uma=INDEFINITE vela=candle tremulante=flicker+ATTRIBUTIVE .
      also:
        - (P (V S) / (S V) P) , L2 ((P2 S2) V2 P2b / S2 V2 P2 P2b) / L2 (P (V S) / (S V) P) , ((P2 S2) V2 P2b / S2 V2 P2 P2b)
        - ((P2 S2) V2 P2b / S2 V2 P2 P2b) , L2 (P (V S) / (S V) P)
        - (P (V S) / (S V) P) , L2 S2 V2 P2b P2
    setting-a-scene.4:
      say: P bem=well>high acima=over:acima_de da=of+DEFINITE cidade=town adormecida=fall-asleep+PARTICIPLE>sleep , | S uma=INDEFINITE coruja=owl solitária=solitary | V empoleirava-se=perch+IMPERFECT@imperfective-for-ongoing | Pb em=on uma=INDEFINITE sacada=balcony de=of ferro=iron ornamentada=ornate .
      also:
        - S V Pb , P / P , V (S Pb) / P , Pb , (V S) / Pb , P , (V S)
        - bem acima da cidade adormecida, uma coruja solitária empoleirava-se em uma ornamentada sacada de ferro.
        - bem acima da cidade adormecida, uma coruja solitária empoleirava-se em uma sacada ornamentada de ferro.
        - bem acima da cidade adormecida, uma solitária coruja empoleirava-se em uma sacada de ferro ornamentada.
        - P , Pb , S V / S , P , V Pb / Pb , P , S V
    setting-a-scene.5:
      say: S a=DEFINITE maré=tide | V baixava=ebb+IMPERFECT@imperfective-for-ongoing , | L2 e=and | S2 o=DEFINITE porto=harbor vazio=empty | V2 cheirava=smell+IMPERFECT | O2 a=of:a sal=salt .
      clauses: 2=main
      also:
        - V S , L2 S2 V2 O2 / S2 V2 O2 , L2 S V
        - S V , S2 V2 O2 ~L2
      not: cheirava a > cheirava de / cheirava em @verb-takes-preposition(cheirar,a) / cheiravam a @verb-agrees
    foreshadowing.1:
      say: X@emphasis-first mal=barely>not@fixed-expression(mal_sabia) | V@verb-before-subject-after(mal) sabia=know+IMPERFECT | S [ ela=she ] | L2 que=that-clause | S2 aquela=that>this ninharia=trifle | V2 mudaria=change+CONDITIONAL@foreshadow-with(mudaria) | O2 o=DEFINITE rumo=course-direction de=of sua=her:seu vida=life .
      clauses: 2=O
      also: (S X) V L2 S2 V2 O2
      not: mudaria > mudará / mude @foreshadow-with(mudaria) / mudariam @verb-agrees
    foreshadowing.2:
      say: T anos=year+PLURAL depois=later , | S [ ele=he ] | V se=REFLEXIVE lembraria=remember+CONDITIONAL@foreshadow-with(lembraria) | O do=of+DEFINITE sorriso=smile-noun indecifrável=inscrutable dela=her | L2 e=and | T2 finalmente=finally | V2 entenderia=understand+CONDITIONAL | O2 seu=its significado=meaning .
      clauses: 2=main
      also:
        - (T , S V O / S , T , V O / S V (T O)) L2 (T2 V2 O2 / V2 (T2 O2))
        - anos depois, ele se lembraria do indecifrável sorriso dela e finalmente entenderia seu significado.
      not: lembraria > lembrasse / lembre @foreshadow-with(lembraria) / lembrariam @verb-agrees
    foreshadowing.3:
      say: T na_época=at-that-time , | S nenhum=none>nobody de=of nós=we | V suspeitava=suspect+IMPERFECT | L2 que=that-clause | S2 aquela=that chuva=rain fina=gentle:fino | V2 prenunciava=herald+IMPERFECT@foreshadow-with(prenunciava) | O2 a=DEFINITE enchente=flood do=of+DEFINITE século=century .
      clauses: 2=O
      also:
        - S (T V) L2 S2 V2 O2
        - na época, nenhum de nós suspeitava que aquela fina chuva prenunciava a enchente do século.
    foreshadowing.4:
      say: S [ aquele=that>it ] | V seria=be+CONDITIONAL@foreshadow-with(seria) | C [ o=DEFINITE ] seu=their:seu último=last verão=summer juntas=together | T antes=before do=of+DEFINITE rompimento=rift entre=between as=DEFINITE>their famílias=family+PLURAL .
      also: T , S V C / V S C T
      not: seria > fosse / seja @foreshadow-with(seria) / estaria @word-for-this-sense(ser,estar)
    foreshadowing.5:
      say: S o=DEFINITE tempo=time | V acabaria=finish:acabar+CONDITIONAL>eventually@foreshadow-with(acabaria) | R me=i+OBJECT | Vb dando=vindicate+GERUND razão=vindicate+PART , | L2 mas=but | T2 naquela=in+that noite=evening | S2 meu=my aviso=warning | V2 foi=be+PAST>PASSIVE recebido=receive+PARTICIPLE | M2 com=with escárnio=derision .
      clauses: 2=main
      also: S V R Vb , L2 S2 (T2 V2 M2 / V2 (M2 T2))
    story.1:
      say: S a=DEFINITE neblina=fog | V pairava=lie:pairar+IMPERFECT | P sobre=over o=DEFINITE rio=river , | L2 e=and | S2 um=INDEFINITE vulto=figure-person desolado=forlorn | V2 esperava=wait+IMPERFECT , | M2 sentado=sit , | O2 o=DEFINITE último=last ônibus=bus .
      clauses: 2=main
    story.2:
      say: V era=be+IMPERFECT | C Leo=leo , | V2@infinitive-first remoendo=brood+GERUND | O2 o=DEFINITE romance=novel | O3 que=RELATIVE | S3 nove=nine editoras=publisher+PLURAL | T3 já=already | V3 haviam=PAST_PERFECT rejeitado=reject+PARTICIPLE .
      clauses: 3=in-O2
    story.3:
      say: V deixou=leave-behind+PAST+he | O o=DEFINITE manuscrito=manuscript | P no=on+DEFINITE banco=bench , | L2 sem=without | V2 saber=know | L3 que=that-clause | S3 ele=he>it | V3 voltaria=return+CONDITIONAL | T3 dentro=within de=of uma=one semana=week .
      clauses: 3=O2
    story.4:
      say: S o=DEFINITE motorista=driver do=of+DEFINITE ônibus=bus | V encontrou-o=find+PAST+it , | V2 leu-o=read+PAST+it | T2 em_uma_noite=overnight | L3 e=and | V3 entregou-o=hand-verb+PAST+it | R3 à=to:a+DEFINITE filha=daughter , | S4 que=RELATIVE | V4 era=be+IMPERFECT | C4 editora=editor+FEMININE .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S o=DEFINITE manuscrito=manuscript>it | V voltou=return+PAST | M com=with um=INDEFINITE contrato=contract e=and um=INDEFINITE bilhete=note do=from+DEFINITE motorista=driver , | V2@infinitive-first exigindo=demand+GERUND | O2 uma=INDEFINITE continuação=sequel .
      clauses: 2=in-M
  questions:
    - Onde Leo deixou o manuscrito? | Em um banco. | No ônibus. | Na biblioteca.
    - Quem era a editora? | A filha do motorista. | A esposa do motorista. | Uma amiga de Mia.

layers:
  title: Camadas
  patterns:
    nested-clauses:
      name: Encaixar uma ideia dentro de outra
      shape: S V que S que V … V O
      notes: nested-clauses that-clause-with(que) relative-with(que)
    the-aside:
      name: Intercalar um comentário
      shape:
        - S , diga-se , V C
        - S , que aliás V … , V
        - S , como S V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S [ eu=i ] | V suspeito=suspect | L2 que=that-clause | S2 o=DEFINITE homem=man | S3 que=RELATIVE@nested-clauses | R3 nos=we+OBJECT | V3 vendeu=sell+PAST | O3 este=this relógio=clock antigo=antique | V2 inventou=fabricate+PAST | O2 toda=all>whole a=DEFINITE história=story da=of+DEFINITE sua=its origem=origin .
      clauses: 2=O 3=in-S2
      also:
        - eu suspeito que o homem que nos vendeu este relógio antigo inventou a história toda da sua origem.
        - eu suspeito que o homem que nos vendeu este antigo relógio inventou toda a história da sua origem.
      not: homem que > homem quem @word-for-this-sense(que,quem) / homem @word-needed(que) / homem cujo @word-for-this-sense(que,cujo)
    nested-clauses.2:
      say: S a=DEFINITE curadora=curator+FEMININE | V admitiu=admit+PAST | L2 que=that-clause | S2 o=DEFINITE vaso=vase | O3 que=RELATIVE@nested-clauses | S3 o=DEFINITE museu=museum | V3 havia=PAST_PERFECT comprado=buy+PARTICIPLE | V2 era=be+IMPERFECT | C2 [ uma=INDEFINITE ] réplica=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 V2 C2 S2 O3 S3 V3
    nested-clauses.3:
      say: S [ você=you ] | V sabe=know | L2 se=whether | S2 os=DEFINITE motoristas=driver+PLURAL | S3 cujos=whose-link@nested-clauses caminhões=truck+PLURAL | V3 colidiram=collide+PAST | T3 ontem=yesterday | T2 ainda=still | V2 estão=be:estar | P2 no=in+DEFINITE hospital=hospital ?
      clauses: 2=O 3=in-S2
      also: S V L2 S2 S3 V3 T3 V2 (T2 P2) / S V L2 T2 V2 P2 S2 S3 V3 T3
      not: cujos > cujo @word-agrees-with(cujos,caminhões) / cujos os @word-not-needed(os) / quem @whose-with(cujos)
    nested-clauses.4:
      say: V fico=become:ficar+i>be+i | C contente=glad | L2 que=that-clause | S2 o=DEFINITE capítulo=chapter | O3 que=RELATIVE@nested-clauses | S3 minha=my editora=editor+FEMININE | V3 considerava=consider-regard+IMPERFECT | C3@complement-after-verb supérfluo=superfluous | V2 tenha=PERFECT+SUBJUNCTIVE se=REFLEXIVE tornado=become+PARTICIPLE | C2 o=DEFINITE favorito=favorite dos=of+DEFINITE leitores=reader+PLURAL .
      clauses: 3=in-S2
      also: fico contente que o capítulo que minha editora considerava supérfluo se tenha tornado o favorito dos leitores.
    nested-clauses.5:
      say: S [ os=DEFINITE ] médicos=doctor+PLURAL | V alertam=warn:alertar | L2 que=that-clause | S2 [ as=DEFINITE ] pessoas=people | S3 que=RELATIVE@nested-clauses | V3 dormem=sleep | M3 muito=very>too pouco=little-amount | V2 são=be | C2 mais=more propensas=prone | M2 a=to:a infecções=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also: S V L2 V2 C2 M2 S2 S3 V3 M3
      not: são mais propensas > é mais propensas @verb-agrees / são mais propensos @adjective-agrees / que são mais propensas @word-not-needed(que)
    the-aside.1:
      say: S a=DEFINITE decisão=decision , | X@aside-after-phrase é=be>must preciso=necessary:preciso>must dizer=say@extra-information , | V foi=be+PAST>PASSIVE tomada=take:tomar+PARTICIPLE>make | M depressa=quickly:depressa demais=too e=and sem=without [ nenhuma=none>any ] consulta=consultation .
      also:
        - X , S V M / S V M , X / S V , X , M
        - a decisão, é preciso dizer, foi tomada depressa demais e sem consulta nenhuma.
        - a decisão, é preciso dizer, foi tomada sem nenhuma consulta e depressa demais.
        - a decisão foi, é preciso dizer, tomada depressa demais e sem nenhuma consulta.
      not: é preciso dizer > é precisa dizer @word-never-changes(preciso) / é preciso de dizer @word-not-needed(de) / está preciso dizer @fixed-expression(é_preciso)
    the-aside.2:
      say: S meu=my irmão_mais_velho=older-brother , | S2 que=RELATIVE | X2 aliás=incidentally@extra-information | V2 abomina=abhor | O2 discursos=speech+PLURAL longos=long , | V falou=speak+PAST | T [ por=for-duration ] quase=almost duas=two horas=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 (X2 O2) , V T
        - meu irmão mais velho, que aliás abomina longos discursos, falou por quase duas horas.
      not: que > quem @word-for-this-sense(que,quem) / qual @word-for-this-sense(que,qual) / cujo @word-for-this-sense(que,cujo)
    the-aside.3:
      say: S a=DEFINITE estrada=road da=of+DEFINITE serra=mountain:a_serra , | L2 como=as@extra-information | S2 [ a_senhora=you:a_senhora+POLITE ] | V2 deve=must-deduction>probably [ se=REFLEXIVE ] lembrar=remember , | V é=be | C notoriamente=notoriously traiçoeira=treacherous | T no=in+DEFINITE inverno=winter .
      also:
        - L2 S2 V2 , (S V C T / (T S) V C) / S V C T , L2 S2 V2 / T , S , L2 S2 V2 , V C / T , L2 S2 V2 , S V C
        - S V , L2 S2 V2 , C T / S , L2 S2 V2 , T V C
    the-aside.4:
      say: S a=DEFINITE semelhança=resemblance dela=her com=with a=DEFINITE>her mãe=mother , | L2@linker-first [ e=and ] | X2 não=not | V2 estou=be:estar+i>PROGRESSIVE+i exagerando=exaggerate+GERUND@extra-information , | V é=be | C [ realmente=really ] assombrosa=uncanny .
      clauses: 2=main
      also:
        - S V C , L2 X2 V2 / S V , L2 X2 V2 , C / V C S , L2 X2 V2
        - a semelhança dela com a mãe, e não estou exagerando, realmente é assombrosa.
    the-aside.5:
      say: S nosso=our método=method , | L2 se=if [ é_que=FOCUS@extra-information ] | V2 podemos=can+we>can+one-general chamá-lo=call-name+it | C2 de=of método=method , | V era=be+IMPERFECT | C bastante=rather desordenado=haphazard | T no_início=at-first .
      also: T , S , L2 V2 C2 , V C / S , L2 V2 C2 , (T V) C / S V C T , L2 V2 C2 / T , S V C , L2 V2 C2
      not: chamá-lo > chamar-o / chamar-lo @contraction(chamar,o) / chamá-la @word-agrees-with(-lo,método)
    story.1:
      say: S Leo=leo | V temia=fear-verb+IMPERFECT | L2 que=that-clause | S2 os=DEFINITE amigos=friend+PLURAL | S3 que=RELATIVE | V3 haviam=PAST_PERFECT inspirado=inspire+PARTICIPLE | O3 seus=his:seu personagens=character-story+PLURAL | V2 se=REFLEXIVE ressentissem=resent+PAST+SUBJUNCTIVE | O2 dos=of+DEFINITE próprios=own>their retratos=portrait+PLURAL .
      clauses: 2=O 3=in-S2
    story.2:
      say: S o=DEFINITE romance=novel , | X@aside-after-phrase é=be>must preciso=necessary:preciso>must admitir=admit , | V descrevia=describe+IMPERFECT | M em_detalhes=in-detail | O todas=all as=DEFINITE idiossincrasias=idiosyncrasy+PLURAL deles=their .
    story.3:
      say: X@comment-first para=to sua=his:seu consternação=consternation , | S a=DEFINITE Sra._Novak=ms-novak , | Xb@aside-after-phrase modelo=model-original de=of sua=his:seu altiva=haughty rainha=queen , | V pediu=ask-request+PAST | Vb para=to vê-lo=see+he .
    story.4:
      say: V acho=think:achar+i | L2 que=that-clause | S2 a=DEFINITE rainha=queen , | O3 que=RELATIVE | S3 todos=everyone | V3 chamam=call-name | C3 de=of difícil=difficult , | V2 é=be | C2 sua=your única=sole personagem=character-story sensata=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T então=then , | M sem=without uma=one palavra=word de=of censura=reproach , | S ela=she | R lhe=he+OBJECT | V entregou=hand-verb+PAST | O uma=INDEFINITE lista=list com=with quarenta=forty erros=mistake+PLURAL de=of ortografia=spelling .
  questions:
    - O que a Sra. Novak achou da rainha? | Que era sensata. | Que era cruel. | Que era sem graça.
    - O que ela entregou a Leo? | Uma lista de erros. | Uma carta do advogado dela. | Um livro para autografar.

near-misses:
  title: Por um triz
  patterns:
    deciding-factor:
      name: Apontar o que fez toda a diferença
      shape:
        - não fosse S , S teria V+do
        - se não fosse por … , S V+ria
      notes: were-it-not-with(não_fosse) unreal-result-with(-ria)
      forms: se não fosse → não fosse
    on-the-verge:
      name: Estar prestes a acontecer
      shape:
        - S está prestes a V
        - S está à beira de …
      notes: on-the-verge-with(prestes_a) on-the-verge-with(à_beira_de)
      forms:
        - o colapso → à beira do colapso
        - desvendar → prestes a desvendar
  sentences:
    deciding-factor.1:
      say: L2 [ se=if ] | X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE@were-it-not-with(se_não_fosse) | S2 o=DEFINITE subsídio=subsidy anual=annual , | S o=DEFINITE teatro=theater | V teria=PERFECT+CONDITIONAL fechado=close+PARTICIPLE | T há_muito_tempo=long-ago .
      also: (S V T / T S V) , L2 X2 V2 S2 / L2 X2 V2 S2 , (T S) V / S , L2 X2 V2 S2 , V T
      not: fosse > seria / era / seja @were-it-not-with(se_não_fosse)
    deciding-factor.2:
      say: L2 [ se=if ] | X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE@were-it-not-with(se_não_fosse_por) | M2 [ pelo=for:por+DEFINITE ] seu=your sábio=wise conselho=counsel , | S [ eu=i ] | V teria=PERFECT+CONDITIONAL assinado=sign+PARTICIPLE | O aquele=that contrato=contract .
      also:
        - S V O , L2 X2 V2 M2
        - se não fosse pelo seu conselho sábio, eu teria assinado aquele contrato.
        - eu teria assinado aquele contrato, se não fosse pelo seu conselho sábio.
      not: teria > tivesse / tenha / terei @form-needed(CONDITIONAL)
    deciding-factor.3:
      say: X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE@were-it-not-with(não_fosse) | S2 a=DEFINITE labuta=drudgery diária=daily de=of lavar=wash [ a=DEFINITE ] louça=dishes , | S meu=my emprego=job | V seria=be+CONDITIONAL | C perfeito=perfect .
      also: S V C , X2 V2 S2 / S , X2 V2 S2 , V C
    deciding-factor.4:
      say: X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE>without@were-it-not-with(não_fosse) | S2 a=DEFINITE notável=remarkable agilidade=agility da=of+DEFINITE nossa=our goleira=goalkeeper+FEMININE , | S [ nós=we ] | V teríamos=PERFECT+CONDITIONAL perdido=lose-game+PARTICIPLE | O a=DEFINITE final=final-match .
      also:
        - S V O , X2 V2 S2
        - não fosse a agilidade notável da nossa goleira, nós teríamos perdido a final.
        - nós teríamos perdido a final, não fosse a agilidade notável da nossa goleira.
      not: fosse > foi / seria @were-it-not-with(não_fosse) / fôssemos @verb-agrees
    deciding-factor.5:
      say: L2 [ se=if ] | X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE@were-it-not-with(se_não_fosse_por) | M2 pela=for:por+DEFINITE timidez=timidity [ dele=his ] , | S todos=everyone | V saberiam=know+CONDITIONAL | O de=of>about sua=his:seu aptidão=aptitude para=for a=DEFINITE música=music .
      also:
        - S V O , L2 X2 V2 M2
        - se não fosse pela timidez dele, todos saberiam de sua aptidão para música.
        - se não fosse a timidez dele, todos saberiam de sua aptidão para música.
        - todos saberiam de sua aptidão para música, se não fosse pela timidez dele.
        - todos saberiam de sua aptidão para música, se não fosse a timidez dele.
    on-the-verge.1:
      say: S a=DEFINITE empresa=company | V estava=be:estar+IMPERFECT | C à=on:a+DEFINITE beira=verge@on-the-verge-with(à_beira_de) do=of+DEFINITE colapso=collapse-noun | L2 quando=when-link | S2 uma=INDEFINITE filantropa=philanthropist+FEMININE | V2 pagou=pay+PAST | O2 suas=its dívidas=debt+PLURAL .
      also: L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
      not: à beira do > ao beira do @article-agrees / à beira o / à beira ao @fixed-expression(à_beira_de)
    on-the-verge.2:
      say: S estes=this rios=river+PLURAL | T outrora=formerly | V fervilhavam=teem+IMPERFECT | M de=of>with peixes=fish+PLURAL | S2 que=RELATIVE | T2 hoje=today>now | V2 estão=be:estar | C2 à=on:a+DEFINITE beira=verge@on-the-verge-with(à_beira_de) da=of+DEFINITE extinção=extinction .
      clauses: 2=in-M
      also: (T S V / S (T V)) M S2 (T2 V2 C2 / V2 (T2 C2))
    on-the-verge.3:
      say: S [ eu=i ] | V estava=be:estar+IMPERFECT | C prestes=about-to>verge@on-the-verge-with(prestes_a) | Vb a=to:a repreender=rebuke | O meu=my assistente=assistant | L2 quando=when-link | V2 notei=notice+PAST+i | O2 meu=my [ próprio=own ] erro=mistake .
      also: L2 V2 O2 , S V C Vb O / L2 S V C Vb O , V2 O2 / V C Vb O L2 S V2 O2
      not: prestes a > prestes de / prestes @fixed-pair(prestes,a) / presta a @word-never-changes(prestes)
    on-the-verge.4:
      say: T após=after:após anos=year+PLURAL de=of conjecturas=conjecture+PLURAL , | S [ os=DEFINITE ] cientistas=scientist+PLURAL | V estão=be:estar | C prestes=about-to>verge@on-the-verge-with(prestes_a) | Vb a=to:a desvendar=unravel | O o=DEFINITE mistério=mystery .
      also: S V C Vb O , T / S , T , V C Vb O / S V , T , C Vb O
      not: a desvendar > a desvendando / a desvendam @verb-form-after(prestes_a,INFINITIVE) / em desvendar @fixed-pair(prestes,a)
    on-the-verge.5:
      say: S [ ela=she ] | V ficou=become:ficar+PAST>be | C tão=so-degree eufórica=elated | M com=with a=DEFINITE notícia=news | L2 que=that-clause | V2 estava=be:estar+IMPERFECT+she | C2 à=on:a+DEFINITE beira=verge@on-the-verge-with(à_beira_de) das=of+DEFINITE lágrimas=tear+PLURAL .
      also: M , S V C L2 V2 C2 / S V2 C M L2 V C2
    story.1:
      say: S Tom=tom | V estava=be:estar+IMPERFECT | C prestes=about-to>verge | Vb a=to:a adormecer=fall-asleep | L2 quando=when-link | S2 seu=his:seu cachorro=dog | V2 começou=begin+PAST | V2b a=to:a latir=bark | M2 histericamente=hysterically .
    story.2:
      say: C2 incapaz=unable | V2@clause-before-main de=of acalmar=calm-verb | O2 o=DEFINITE animal=animal , | S ele=he | O o=it:o+OBJECT | V seguiu=follow+PAST | M a_contragosto=reluctantly | P até=until>to o=DEFINITE restaurante=restaurant .
    story.3:
      say: P na=in+DEFINITE cozinha=kitchen , | S um=INDEFINITE pano_de_prato=towel:o_pano_de_prato chamuscado=singe+PARTICIPLE sobre=on:sobre o=DEFINITE fogão=stove quente=hot | V estava=be:estar+IMPERFECT | C prestes=about-to | Vb a=to:a pegar_fogo=catch-fire .
    story.4:
      say: X2 não=not | V2 fosse=be+PAST+SUBJUNCTIVE | S2 seu=his:seu heroico=heroic cachorro=dog , | S Tom=tom | V teria=PERFECT+CONDITIONAL perdido=lose+PARTICIPLE | O tudo=everything .
    story.5:
      say: S o=DEFINITE herói=hero-brave , | L porém=however , | V tinha=PAST_PERFECT ignorado=ignore+PARTICIPLE | O o=DEFINITE fogão=stove | L2 e=and | V2 contemplava=gaze+IMPERFECT | M2 melancolicamente=wistfully | O2 a=DEFINITE geladeira=refrigerator .
      clauses: 2=main
  questions:
    - O que estava prestes a pegar fogo? | Um pano de prato. | Uma cortina. | Um cardápio.
    - O que realmente interessava ao cachorro? | A geladeira. | A fumaça. | Um gato lá fora.

economy:
  title: Economia de palavras
  patterns:
    leaving-out-repeats:
      name: Omitir o que se repete
      shape: S V O , e S , O
      notes: repeat-left-out parallel-halves
      forms: e eu tenho jeito para a culinária → e eu, para a culinária
    former-and-latter:
      name: Retomar na mesma ordem
      shape:
        - … e … , o primeiro C e o segundo C
        - S e S V O e O , respectivamente
      notes: former-latter-with(o_primeiro,o_segundo) respectively-with(respectivamente)
      forms:
        - o primeiro → a primeira
        - o segundo → a segunda
        - este último → esta última
  sentences:
    leaving-out-repeats.1:
      say: S algumas=some pessoas=people | V encontram=find | O [ a=DEFINITE ] felicidade=happiness | P na=in+DEFINITE espontaneidade=spontaneity , | L2 [ e=and ] | S2 outras=other@repeat-left-out , | P2 em=in uma=INDEFINITE rotina=routine cuidadosamente=carefully:cuidadosamente planejada=plan-verb+PARTICIPLE .
      clauses: 2=main
      also:
        - S V P O , L2 S2 , P2
        - algumas pessoas encontram a felicidade na espontaneidade, e outras, em uma rotina planejada cuidadosamente.
      not: em uma > na uma @word-not-needed(a) / de uma @parallel-halves / em um @article-agrees
    leaving-out-repeats.2:
      say: S minha=my irmã_mais_nova=younger-sister | V tem=have | O jeito=knack | M para=for [ a=DEFINITE ] ciência=science , | L2 [ e=and ] | S2 eu=i@repeat-left-out , | M2@manner-after-subject para=for [ a=DEFINITE ] culinária=cooking .
      clauses: 2=main
      not: eu > mim / me / meu @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S o=DEFINITE primeiro=first crítico=critic | V chamou=call-name+PAST | O o=DEFINITE romance=novel | C de=of lírico=lyrical ; | S2 o=DEFINITE segundo=second@repeat-left-out , | C2 de=of sentimental=sentimental ; | L3 [ e=and ] | S3 o=DEFINITE terceiro=third , | C3 de=of entediante=tedious .
      clauses: 2=main 3=main
      also: S V C O ; S2 , C2 ; L3 S3 , C3
    leaving-out-repeats.4:
      say: S [ nós=we ] | V destinamos=allot+PAST | O duas=two horas=hour+PLURAL | R à=to:a+DEFINITE apresentação=presentation | L2 e=and | O2 apenas=only:apenas@repeat-left-out dez=ten minutos=minute+PLURAL | R2 às=to:a+DEFINITE perguntas=question+PLURAL .
      clauses: 2=main
      also:
        - (S V (O R) / R S V O) L2 (O2 R2)
        - nós destinamos duas horas à apresentação e dez minutos apenas às perguntas.
      not: às > as @parallel-halves / a as @contraction(a,as) / aos @article-agrees
    leaving-out-repeats.5:
      say: S [ ela=she ] | V poderia=can+CONDITIONAL ter=PERFECT fingido=feign+PARTICIPLE | O [ uma=INDEFINITE ] doença=illness | L2 para=so-that:para | V2 evitar=avoid | O2 a=DEFINITE reunião=meeting , | L3 mas=but | X3 não=not | V3 quis=want+PAST+she>choose+she@repeat-left-out .
      clauses: 3=main
      also: L2 V2 O2 , S V O , L3 X3 V3 / V O L2 V2 O2 , L3 S X3 V3
    former-and-latter.1:
      say: S [ eu=i ] | V tenho=have | O um=INDEFINITE gato=cat e=and um=INDEFINITE cachorro=dog , | S2 o=DEFINITE primeiro=first>former-first@former-latter-with(o_primeiro,o_segundo) | C2 preguiçoso=lazy | L3 e=and | S3 o=DEFINITE segundo=second>latter | C3 cheio=full>energetic de=of energia=energy>energetic .
      clauses: 2=main 3=main
      also: eu tenho um cachorro e um gato, o primeiro cheio de energia e o segundo preguiçoso.
      not: o segundo > a segunda @word-agrees-with(o_segundo,cachorro) / o dois @former-latter-with(o_primeiro,o_segundo) / segundo @word-needed(o)
    former-and-latter.2:
      say: S o=DEFINITE prédio=building principal=main e=and o=DEFINITE anexo=annex | V têm=have | O vinte=twenty e=and doze=twelve salas=room:a_sala+PLURAL , | M respectivamente=respectively@respectively-with(respectivamente) .
      also:
        - S V , M , O / S , M , V O
        - o anexo e o prédio principal têm doze e vinte salas, respectivamente.
      not: respectivamente > respeitosamente @word-for-this-sense(respectivamente,respeitosamente) / respectivo / respeito @respectively-with(respectivamente)
    former-and-latter.3:
      say: L2 se=if | S2 [ eu=i ] | V2 tiver=must+FUTURE+SUBJUNCTIVE que=must+PART escolher=choose | M2 entre=between a=DEFINITE bajulação=flattery e=and a=DEFINITE crítica=criticism franca=candid , | V prefiro=prefer+i | O a=DEFINITE segunda=second>latter@former-latter-with(a_primeira,a_segunda) .
      also:
        - L2 V2 M2 , S2 V O / M2 , L2 S2 V2 , V O
        - se eu tiver que escolher entre bajulação e crítica franca, prefiro a segunda.
        - se eu tiver que escolher entre a bajulação e a franca crítica, prefiro a segunda.
      not: a segunda > o segundo @word-agrees-with(a_segunda,crítica) / segunda @word-needed(a) / a duas @former-latter-with(a_primeira,a_segunda)
    former-and-latter.4:
      say: S o=DEFINITE filho=son e=and a=DEFINITE filha=daughter deles=their | V estudam=study | O zoologia=zoology e=and antropologia=anthropology , | M respectivamente=respectively@respectively-with(respectivamente) .
      also:
        - S V , M , O / S , M , V O
        - a filha e o filho deles estudam antropologia e zoologia, respectivamente.
    former-and-latter.5:
      say: S [ nós=we ] | V cogitamos=consider+PAST | O tanto=both:tanto a=DEFINITE madeira=wood quanto=as:quanto>and o=DEFINITE aço=steel , | L2 mas=but | S2 só=only este=this último=last>latter@stand-in-word(este_último) | V2 era=be+IMPERFECT | C2 suficientemente=sufficiently durável=durable .
      clauses: 2=main
      also:
        - nós cogitamos tanto a madeira quanto o aço, mas só este era suficientemente durável.
        - nós cogitamos tanto madeira quanto aço, mas só este último era suficientemente durável.
        - nós cogitamos tanto madeira quanto aço, mas só o último era suficientemente durável.
        - nós cogitamos tanto madeira quanto aço, mas só este era suficientemente durável.
    story.1:
      say: S Tom=tom e=and Omar=omar | V entraram=enter+PAST>take-part | P no=in+DEFINITE concurso=contest de=of sopas=soup+PLURAL , | S2 o=DEFINITE primeiro=first>former-first | M2@manner-after-subject com_confiança=confidently | L3 e=and | S3 o=DEFINITE segundo=second>latter | M3@manner-after-subject por_engano=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V levou=take-somewhere+PAST>bring | O uma=INDEFINITE formidável=formidable coleção=collection de=of temperos=spice+PLURAL raros=rare , | L2 e=and | S2 Omar=omar , | O2 uma=one única=sole cebola=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first para=to espanto=amazement de=of todos=everyone , | S o=DEFINITE cozinheiro=cook-noun e=and o=DEFINITE professor=teacher | V ficaram=stay+PAST>finish-rank | C em=in segundo=second e=and primeiro=first lugar=place , | M@manner-after-verb respectivamente=respectively .
    story.4:
      say: S Omar=omar | V ficou=become:ficar+PAST>be | C estarrecido=aghast | L2 ao=when-link:ao | V2 descobrir=discover | L3 que=that-clause | V3 tinha=PAST_PERFECT+he levado=take-somewhere+PARTICIPLE>carry | R3 aos=to:a+DEFINITE jurados=judge-contest+PLURAL | O3 a=DEFINITE panela=pot de_reserva=spare de=of Tom=tom .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V foi=be+PAST | C magnânimo=magnanimous | L2 ao=when-link:ao | V2 perder=lose-game | R2 para=to si=REFLEXIVE mesmo=self , | L3 por_isso=so | V3 ficou=stay+PAST+he>keep+he | O3 com=with a=DEFINITE medalha=medal , | L4 e=and | S4 Omar=omar , | O4 com=with as=DEFINITE flores=flower+PLURAL .
      clauses: 3=main 4=main
  questions:
    - Por que Omar venceu? | Ele serviu a sopa de Tom por engano. | Ele usou temperos raros. | Os jurados adoravam cebola.
    - Com o que Omar ficou? | Com as flores. | Com a medalha. | Com a panela.

the-last-word:
  title: A última palavra
  patterns:
    conceding-then-returning:
      name: Admitir um ponto e retomar o seu
      shape:
        - é verdade que S V , mas S V
        - S pode até V , mas V
      notes: concede-return-with(é_verdade_que,mas) concede-return-with(pode_até,mas)
    all-the-more:
      name: Dar um motivo que reforça a ideia
      shape:
        - S V ainda mais C porque S V
        - S V ainda mais C por V
      notes: all-the-more-with(ainda_mais) reason-with(porque)
      forms: porque aparece → por aparecer
  sentences:
    conceding-then-returning.1:
      say: X@comment-first é=be>admittedly verdade=truth>admittedly@concede-return-with(é_verdade_que,mas) que=that-clause | S o=DEFINITE método=method | V é=be | C antiquado=outmoded , | L2 mas=but | S2 [ ele=he>it ] | T2 ainda=still | V2 funciona=work-function | M2 melhor=well+COMPARATIVE | M2b [ do=than+PART ] que=than qualquer=any outro=other .
      clauses: 2=main
      also:
        - o método é antiquado, é verdade, mas ele ainda funciona melhor do que qualquer outro.
        - é verdade que o método é antiquado, mas ele ainda funciona melhor do que outro qualquer.
        - é verdade, o método é antiquado, mas ele ainda funciona melhor do que qualquer outro.
      not: verdade que > verdade de que @word-not-needed(de) / verdade se / verdade qual @concede-return-with(é_verdade_que,mas)
    conceding-then-returning.2:
      say: V é=be | C verdade=truth>true@concede-return-with(é_verdade_que,porém) | L2 que=that-clause | S2 muitas=many tarefas=task+PLURAL | V2 podem=can ser=be>PASSIVE automatizadas=automate+PARTICIPLE , | L3 porém=however>but | S3 o=DEFINITE discernimento=judgment humano=human | V3 continua=continue>remain [ sendo=be+GERUND ] | C3 primordial=paramount .
      clauses: 2=S 3=main
      also:
        - V C L2 S2 V2 ; S3 , L3 , V3 C3
        - S2 V2 , V C , L3 S3 V3 C3 ~L2
    conceding-then-returning.3:
      say: S [ ele=he ] | V pode=may | X [ até=even:até@concede-return-with(pode_até,mas) ] | Vb ser=be | C [ um=INDEFINITE ] recluso=recluse , | L2 mas=but | T2 nunca=never | V2 se=REFLEXIVE recusou=refuse+PAST+he | V2b a=to:a ajudar=help | O2 um=INDEFINITE vizinho=neighbor .
      clauses: 2=main
      also:
        - S X V Vb C , L2 T2 V2 V2b O2 / (V X) Vb C , L2 S T2 V2 V2b O2
        - S V Vb X C , L2 T2 V2 V2b O2
      not: ser > seja / sendo / sido @verb-form-after(pode,INFINITIVE)
    conceding-then-returning.4:
      say: S [ eu=i ] | V reconheço=concede@concede-return-with(reconheço_que,mas) | L2 que=that-clause | S2 você=you | V2 estava=be:estar+IMPERFECT | C2 cansado=tired , | L3 mas=but | S3 [ isso=that:isso ] | X3 não=not | V3 justifica=excuse-verb | O3 seus=your comentários=remark+PLURAL depreciativos=disparaging .
      clauses: 2=O 3=main
      also: você estava cansado, eu reconheço, mas isso não justifica seus comentários depreciativos.
      not: mas > mais @word-for-this-sense(mas,mais) / senão @word-for-this-sense(mas,senão) / apesar @concede-return-with(reconheço_que,mas)
    conceding-then-returning.5:
      say: X [ é=be ] claro=of-course@concede-return-with(é_claro_que,mas) que=that-clause | S [ nós=we ] | V tínhamos=have+IMPERFECT | O [ nossos=our ] receios=qualm+PLURAL , | L2 mas=but | S2 [ o=DEFINITE ] fato=fact | V2 é=be>remain | L3 que=that-clause | S3 o=DEFINITE plano=plan | V3 deu_certo=succeed+PAST .
      clauses: 2=main 3=C2
      also:
        - nós tínhamos nossos receios, é claro, mas o fato é que o plano deu certo.
        - é claro, nós tínhamos nossos receios, mas o fato é que o plano deu certo.
    all-the-more.1:
      say: S o=DEFINITE sucesso=success dela=her | V é=be | C ainda=still>all-the-more mais=more>all-the-more@all-the-more-with(ainda_mais) notável=remarkable | L2 porque=because | S2 [ ela=she ] | X2 não=not | V2 teve=have+PAST | O2 [ ninguém=nobody ] | O3 em=in quem=RELATIVE | V3 se=REFLEXIVE espelhar=emulate .
      clauses: 3=in-O2
      also:
        - L2 S2 X2 V2 O2 O3 V3 , S V C
        - o sucesso dela é mais notável ainda porque ela não teve ninguém em quem se espelhar.
      not: ainda mais > ainda muito / todo mais / já mais @fixed-expression(ainda_mais)
    all-the-more.2:
      say: S o=DEFINITE silêncio=silence | V era=be+IMPERFECT | C ainda=still>all-the-more mais=more>all-the-more@all-the-more-with(ainda_mais) inquietante=unnerving | L2 porque=because | S2 a=DEFINITE casa=house | V2 estava=be:estar+IMPERFECT | C2 cheia=full de=of crianças=child+PLURAL .
      also:
        - L2 S2 V2 C2 , S V C
        - o silêncio era mais inquietante ainda porque a casa estava cheia de crianças.
      not: porque > por_que @word-for-this-sense(porque,por_que) / por / do_que @reason-with(porque)
    all-the-more.3:
      say: S [ eu=i ] | V valorizo=value-verb | M ainda=still>all-the-more mais=more>all-the-more@all-the-more-with(ainda_mais) | O [ a=DEFINITE ] sua=your visita=visit-noun | L2 porque=because | S2 a_senhora=you:a_senhora+POLITE | V2 é=be | C2 muito=very>so-degree ocupada=busy .
      also:
        - S V O M L2 S2 V2 C2 / L2 S2 V2 C2 , S V (M O)
        - eu valorizo mais ainda a sua visita porque a senhora é muito ocupada.
        - eu valorizo a sua visita mais ainda porque a senhora é muito ocupada.
    all-the-more.4:
      say: S o=DEFINITE erro=mistake | V é=be | C ainda=still>all-the-more mais=more>all-the-more@all-the-more-with(ainda_mais) irônico=ironic | L2 por=because:por | V2 aparecer=appear+INFINITIVE | P2 em=in um=INDEFINITE livro=book sobre=about exatidão=accuracy .
      also:
        - L2 V2 P2 , S V C / S , L2 V2 P2 , V C
        - o erro é mais irônico ainda por aparecer em um livro sobre exatidão.
      not: aparecer > aparece / aparecendo / apareça @verb-form-after(por,INFINITIVE)
    all-the-more.5:
      say: S [ nós=we ] | V precisamos=need | M ainda=still>all-the-more mais=more>all-the-more@all-the-more-with(ainda_mais) | O desta=of+this biblioteca=library | L2 porque=because | X2 não=not | V2 há=exist | O2@existing-thing-after-verb [ nenhuma=none ] outra=other | P2 nas=in+DEFINITE redondezas=vicinity .
      also:
        - S V (M O) L2 (X2 V2 O2 P2 / P2 X2 V2 O2) / L2 X2 V2 O2 P2 , S V (M O)
        - nós precisamos mais ainda desta biblioteca porque não há nenhuma outra nas redondezas.
        - nós precisamos desta biblioteca mais ainda porque não há nenhuma outra nas redondezas.
    story.1:
      say: T dez=ten anos=year+PLURAL | L2 depois=after de=of | V2 chegar=arrive | P2 à=to:a+DEFINITE cidade=town , | S Mia=mia | V convidou=invite+PAST | O todos=all os=DEFINITE>her amigos=friend+PLURAL | M para=to um=INDEFINITE jantar=dinner .
    story.2:
      say: X@comment-first é_verdade_que=admittedly | T muitas_vezes=often:muitas_vezes | O os=you-plural+OBJECT | V fiz=make+PAST+i>CAUSATIVE+i | Vb esperar=wait , | L2 mas=but | T2 esta_noite=tonight:esta_noite | V2 fui=be+PAST+i | C2 a=DEFINITE primeira=first a=to:a chegar=arrive .
      clauses: 2=main
    story.3:
      say: S a=DEFINITE amizade=friendship de=of vocês=you-plural>your | V é=be | C ainda_mais=all-the-more preciosa=precious | L2 porque=because | V2 cheguei=arrive+PAST+i>come+i | P2 aqui=here | C2 como=as uma=INDEFINITE desconhecida=stranger+FEMININE .
    story.4:
      say: M por=by acordo=agreement tácito=tacit , | S ninguém=nobody | V mencionou=mention+PAST | L2 que=that-clause | S2 Leo=leo | V2 tinha=PAST_PERFECT adiantado=set-clock:adiantar+PARTICIPLE>set-clock+ahead | O2 o=DEFINITE relógio=watch-noun dela=her | M2 em=in uma=one hora=hour .
      clauses: 2=O
    story.5:
      say: S a_senhora=you:a_senhora+POLITE | V pode=may | X até=even:até | Xb não=not | Vb ser=be | T sempre=always | C pontual=punctual , | Xc@aside-after-phrase querida=dear Mia=mia , | L2 mas=but | S2 a=DEFINITE espera=wait-noun | T2 sempre=always | V2 valeu_a_pena=worth:valer_a_pena+PAST .
      clauses: 2=main
  questions:
    - O que Mia estava comemorando? | Dez anos na cidade. | O aniversário dela. | O novo estúdio.
    - Por que ela chegou primeiro? | Leo tinha mudado a hora do relógio dela. | Ela tinha ido de táxi. | Os outros tinham se perdido.
