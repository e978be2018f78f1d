understatement:
  title: La atenuación
  patterns:
    double-negative:
      name: Afirmar negando lo contrario
      shape:
        - no es raro que S V
        - S no carece de O
      notes: double-negative understatement-with(no_es_imposible)
      forms:
        - posible → no es imposible
        - tiene mérito → no carece de mérito
    dry-irony:
      name: Hablar con fina ironía
      shape:
        - S no es precisamente C
        - S es de todo menos C
      notes: understatement-with(no_precisamente) understatement-with(de_todo_menos)
  sentences:
    double-negative.1:
      say: X no=not | V es=be | C raro=rare>unusual@double-negative | L2 que=that-clause | S2 los=DEFINITE precios=price+PLURAL | V2 fluctúen=fluctuate+SUBJUNCTIVE | T2 en=at esta=this época=time:la_época del=of+DEFINITE año=year .
      clauses: 2=S
      also: X V C L2 (V2 S2 T2 / T2 (S2 V2)) / T2 X V C L2 (S2 V2) / L2 S2 V2 T2 X V C
      not: fluctúen > fluctúan / fluctuar / fluctuarán @verb-form-after(no_es_raro_que,SUBJUNCTIVE)
    double-negative.2:
      say: S su=your:su propuesta=proposal | X no=not | V carece=lack>without@double-negative | O de=of mérito=merit , | L2 pero=but | V2 necesita=need+it | O2 un=INDEFINITE presupuesto=budget más=more realista=realistic .
      clauses: 2=main
      not: de mérito > mérito / sin mérito / en mérito @verb-takes-preposition(carecer,de)
    double-negative.3:
      say: S una=INDEFINITE reconciliación=reconciliation entre=between las=DEFINITE dos=two familias=family+PLURAL | X no=not | V es=be | C imposible=impossible@double-negative , | T ni_siquiera=not:ni_siquiera+even ahora=now .
      also:
        - X V C S , T
        - ni siquiera ahora es imposible una reconciliación entre las dos familias.
        - una reconciliación entre las dos familias ni siquiera ahora es imposible.
    double-negative.4:
      say: X no=not | V puedo=can+i | Vb decir=say+INFINITIVE | L2 que=that-clause | X2 no=not>none@double-negative | V2 sienta=feel+SUBJUNCTIVE+i | O2 nostalgia=nostalgia de=of mis=my años=year+PLURAL de=as:de estudiante=student .
      clauses: 2=O
    double-negative.5:
      say: X no=not | V somos=be+we | C ajenos=unaware+PLURAL@double-negative | M a=to los=DEFINITE riesgos=risk+PLURAL de=of un=INDEFINITE viaje=journey tan=such:tan arduo=arduous .
      also: no somos ajenos a los riesgos de tan arduo viaje.
      not: ajenos a > ajeno a @adjective-agrees / ajenos con / ajenos @word-needed(a)
    dry-irony.1:
      say: V2 perder=lose+INFINITIVE | O2 tres=three paraguas=umbrella+PLURAL | T2 en=in una=one semana=week | X no=not | V es=be | Xb precisamente=precisely>hardly-ironic@understatement-with(no_precisamente) | C prueba=proof de=of una=INDEFINITE memoria=memory infalible=infallible .
      clauses: 2=S
      also:
        - V2 (O2 T2) X V Xb C / X V Xb C V2 O2 T2
        - perder tres paraguas en una semana no es precisamente una prueba de memoria infalible.
        - V2 O2 T2 X V C , Xb
        - perder tres paraguas en una semana no es prueba, precisamente, de una memoria infalible.
      not: perder > perdiendo / perdido / pierde @form-needed(INFINITIVE)
    dry-irony.2:
      say: S nuestro=our hotel=hotel , entre=between el=DEFINITE aeropuerto=airport y=and la=DEFINITE autopista=highway , | V era=be+IMPERFECT | C [ de=of ] todo=everything>anything-but@understatement-with(de_todo_menos) menos=less>anything-but tranquilo=tranquil .
      also: nuestro hotel, entre la autopista y el aeropuerto, era de todo menos tranquilo.
      not: menos > pero / sino / sin @fixed-expression(de_todo_menos)
    dry-irony.3:
      say: M a_juzgar_por=judging-by tu=your mensaje=message , | S la=DEFINITE brevedad=brevity | X no=not | V es=be | Xb precisamente=precisely>exactly@understatement-with(no_precisamente) | C tu=your punto_fuerte=strong-point .
      also: S X V Xb C , M / S , M , X V Xb C / M , C X V Xb S / M , S X V C , Xb
    dry-irony.4:
      say: S dos=two zanahorias=carrot+PLURAL y=and una=INDEFINITE papa=potato fría=cold+FEMININE | X no=not | V son=be | Xb precisamente=precisely>hardly-ironic@understatement-with(no_precisamente) | C una=INDEFINITE cena=dinner opulenta=opulent+FEMININE .
      also:
        - S X V C , Xb
        - una papa fría y dos zanahorias no son precisamente una cena opulenta.
        - dos zanahorias y una papa fría no son precisamente una opulenta cena.
        - dos zanahorias y una papa fría no son una cena precisamente opulenta.
      not: son precisamente > están precisamente @be-for-identity(ser) / son precisas / son duramente @understatement-with(no_precisamente)
    dry-irony.5:
      say: S su=her explicación=explanation , llena=full+FEMININE de=of jerga=jargon técnica=technical+FEMININE , | V fue=be+PAST | C [ de=of ] todo=everything>anything-but@understatement-with(de_todo_menos) menos=less>anything-but útil=helpful | R para=for>to un=INDEFINITE principiante=beginner .
      also: R , S , V C / S , V R C
    story.1:
      say: T tras=after:tras horas=hour+PLURAL de=of esmerado=painstaking trabajo=work-noun , | S Omar=omar | R le=she>sara | V sirvió=serve+PAST | Rb a=to Sara=sara | O un=INDEFINITE pastel=cake de=of cumpleaños=birthday completamente=completely negro=black .
    story.2:
      say: X no=not | V es=be | Xb precisamente=precisely>hardly-ironic | C una=INDEFINITE obra_maestra=masterpiece , | L2 pero=but | S2 el=DEFINITE centro=middle | X2 no=not | V2 carece=lack>without | M2 del_todo=entirely | O2 de=of sabor=flavor .
      clauses: 2=main
    story.3:
      say: C indignado=indignant , | S Omar=omar | V intentó=try+PAST | Vb cortar=cut+INFINITIVE | O una=INDEFINITE porción=slice , | L2 y=and | S2 el=DEFINITE cuchillo=knife | V2 se=REFLEXIVE rompió=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T entonces=then | V llegó=arrive+PAST | S Tom=tom | M con=with un=INDEFINITE pastel=cake impecable=impeccable , | O2 que=RELATIVE | S2 Sara=sara | V2 había=PAST_PERFECT encargado=order:encargar+PARTICIPLE | T2 una=INDEFINITE semana=week antes=beforehand:antes .
      clauses: 2=in-M
    story.5:
      say: T tras=after:tras diez=ten años=year+PLURAL de=of matrimonio=marriage , | X@aside-after-phrase querido=dear , | S esta=this calamidad=calamity | Xb no=not | V era=be+IMPERFECT | C del_todo=wholly inesperada=unexpected+FEMININE .
  questions:
    - ¿Qué pasó cuando Omar intentó cortar una porción? | Se rompió el cuchillo. | Se cayó el plato. | Se lastimó un dedo.
    - ¿Por qué llevó Tom un pastel? | Sara lo había encargado. | Omar le había pedido ayuda. | Había sobrado en el restaurante.

speeches:
  title: Discursos
  patterns:
    rhetorical-question:
      name: Hacer una pregunta que no necesita respuesta
      shape:
        - ¿ quién no V O ?
        - ¿ de qué sirve S ?
        - ¿ acaso V … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Contraponer dos opuestos en equilibrio
      shape:
        - S V … , pero V …
        - no V a … , sino a …
      notes: parallel-halves contrast-with(pero) word-for-this-sense(sino,pero)
  sentences:
    rhetorical-question.1:
      say: ¿ S quién=who@rhetorical-question de=among:de nosotros=we | X no=not | V ha=PERFECT sucumbido=succumb+PARTICIPLE | T alguna_vez=ever>never | O a=to la=DEFINITE tentación=temptation | L2 de=LINKER | V2 aplazar=postpone+INFINITIVE | O2 una=INDEFINITE tarea=task difícil=difficult ?
      clauses: 2=in-O
      also:
        - S X V O L2 V2 O2 T / S T X V O L2 V2 O2
        - ¿quién de nosotros no ha sucumbido alguna vez a la tentación de aplazar una difícil tarea?
      not: quién > quien @word-for-this-sense(quién,quien) / qué @word-for-this-sense(quién,qué) / quiénes @verb-agrees
    rhetorical-question.2:
      say: ¿ O qué=what@rhetorical-question | V pensará=think+FUTURE | M de=about:de nosotros=we | S la=DEFINITE posteridad=posterity | L2 si=if | V2 derrochamos=squander+we | O2 todo=everything | O3 lo_que=RELATIVE | V3@verb-after-opener hemos=PERFECT+we heredado=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - O V S M L2 V2 O2 O3 V3
        - L2 V2 O2 O3 V3 , ¿ O V (M S)
    rhetorical-question.3:
      say: ¿ M de=of qué=what@rhetorical-question | V sirve=use-benefit:servir | S un=INDEFINITE gran=great-degree talento=talent | Mb sin=without la=DEFINITE tenacidad=tenacity | L2 para=so-that | V2 terminar=finish+INFINITIVE | O2 el=DEFINITE trabajo=work-noun ?
      clauses: 2=in-Mb
      also:
        - Mb L2 V2 O2 , ¿ M V S
        - S Mb L2 V2 O2 , ¿ M V
        - ¿de qué sirve un gran talento sin tenacidad para terminar el trabajo?
        - ¿para qué sirve un gran talento sin la tenacidad de terminar el trabajo?
      not: de qué > de cuál @word-for-this-sense(qué,cuál) / qué de @word-before-word(de,qué) / de que @word-for-this-sense(qué,que)
    rhetorical-question.4:
      say: ¿ M cómo=how@rhetorical-question | V podría=can+CONDITIONAL+i | Vb tolerar=condone+INFINITIVE | O un=INDEFINITE comportamiento=behavior tan=such:tan despiadado=callous | L2 y=and | V2 seguir=continue+INFINITIVE>nevertheless | V2b llamándome=call-name+GERUND+self | C2 médica=doctor+FEMININE ?
      clauses: 2=main
      also: ¿cómo podría tolerar tan despiadado comportamiento y seguir llamándome médica?
    rhetorical-question.5:
      say: ¿ X@particle-first(acaso) acaso=really:acaso@rhetorical-question | V creen=believe+you-plural | L2 que=that-clause | S2 el=DEFINITE agua=water limpia=clean+FEMININE | V2 es=be | X2 solo=only | C2 una=INDEFINITE mercancía=commodity como=like-similar cualquier=any otra=other ?
      clauses: 2=O
      also: (X V) L2 S2 (V2 X2) C2
      not: creen que > creen de que @word-not-needed(de) / creen @word-needed(que) / creen qué @word-for-this-sense(que,qué)
    balanced-opposites.1:
      say: S la=DEFINITE confianza=trust-noun | V se=PASSIVE construye=build | T durante=during [ muchos=many ] años=year+PLURAL , | L2 pero=but@parallel-halves | V2 se=PASSIVE pierde=lose | T2 en=in segundos=second-time+PLURAL .
      clauses: 2=main
      also: S V T , L2 T2 V2
      not: pero se pierde > sino se pierde @word-for-this-sense(pero,sino) / pero pierde se @pronoun-before-verb / pero se pierden @verb-agrees
    balanced-opposites.2:
      say: S la=DEFINITE fama=fame | V es=be | C ruidosa=noisy+FEMININE>loud y=and efímera=ephemeral+FEMININE , | L2 mientras_que=whereas@parallel-halves | S2 la=DEFINITE verdadera=genuine+FEMININE amistad=friendship | V2 es=be | C2 silenciosa=quiet:silencioso+FEMININE y=and duradera=lasting+FEMININE .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C / S2 V2 C2 , L2 S V C
        - la fama es ruidosa y efímera, mientras que la amistad verdadera es silenciosa y duradera.
        - mientras que la fama es ruidosa y efímera, la amistad verdadera es silenciosa y duradera.
        - la fama es efímera y ruidosa, mientras que la verdadera amistad es duradera y silenciosa.
        - la fama es efímera y ruidosa, mientras que la verdadera amistad es silenciosa y duradera.
        - la fama es ruidosa y efímera, mientras que la verdadera amistad es duradera y silenciosa.
    balanced-opposites.3:
      say: X no=not | V hemos=PERFECT+we venido=come+PARTICIPLE | L2 a=so-that:a | V2 lamentar=lament+INFINITIVE | O2 el=DEFINITE pasado=past-noun , | L3 sino=but-rather@parallel-halves a=so-that:a | V3 prepararnos=prepare:prepararse+INFINITIVE | M3 para=for el=DEFINITE futuro=future .
      clauses: 3=beside-2
      also: V X L2 V2 O2 , L3 V3 M3
      not: sino > pero @word-for-this-sense(sino,pero) / si_no @word-for-this-sense(sino,si_no) / aunque @word-for-this-sense(sino,aunque)
    balanced-opposites.4:
      say: M en=in soledad=solitude | V aprendí=learn+PAST+i | Vb a=LINKER entenderme=understand+INFINITIVE+self , | L2 y=and@parallel-halves | M2 en=in compañía=companionship | V2 [ aprendí=learn+PAST+i ] | V2b a=LINKER entender=understand+INFINITIVE | O2 a=OBJECT los=DEFINITE demás=other:demás .
      clauses: 2=main
      also: (M V Vb / V (M Vb)) , L2 (M2 V2 V2b O2 / V2 M2 V2b O2 / V2 V2b O2 M2)
      not: a entenderme > entenderme / de entenderme @verb-takes-preposition(aprender,a) / a me entender @pronoun-attached-after-verb
    balanced-opposites.5:
      say: M con=with cada=every nuevo=new amigo=friend , | S nuestras=our penas=sorrow+PLURAL | V disminuyen=diminish | L2 y=and@parallel-halves | S2 nuestras=our alegrías=joy+PLURAL | V2 se=REFLEXIVE multiplican=multiply .
      clauses: 2=main
      also:
        - M , ((S V) L2 (S2 V2) / (S2 V2) L2 (S V)) / S V L2 S2 V2 M
        - con cada amigo nuevo, nuestras penas disminuyen y nuestras alegrías se multiplican.
        - con cada amigo nuevo disminuyen nuestras penas y se multiplican nuestras alegrías.
    story.1:
      say: S el=DEFINITE municipio=town:el_municipio | V planeaba=plan-verb+IMPERFECT | Vb demoler=demolish+INFINITIVE | O el=DEFINITE viejo=old y=and ruinoso=derelict puente=bridge , | L2 así_que=so | S2 el=DEFINITE señor_Silva=mr-silva | V2 se=REFLEXIVE levantó=stand-up+PAST | L3 para=so-that | V3 hablar=speak+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: ¿ S quién=who>which de=of ustedes=you-plural | X no=not | V aprendió=learn+PAST | T de=as:de niño=child | Vb a=LINKER pescar=fish-verb+INFINITIVE | P desde=from:desde ese=that puente=bridge ?
    story.3:
      say: S él=it | O nos=we | V sostuvo=support:sostener+PAST | T en=in nuestra=our juventud=youth , | L2 y=and | S2 nosotros=we | V2 debemos=must:deber | V2b sostener=support:sostener+INFINITIVE | O2 ~lo=it | T2 en=in su=its vejez=old-age .
      clauses: 2=main
    story.4:
      say: T tras=after:tras un=INDEFINITE clamoroso=resounding aplauso=applause , | S alguien=someone | V preguntó=ask+PAST | T2 cuánto_tiempo=how-long | V2 llevaría=take-time+CONDITIONAL | V3 planificar=plan-verb:planificar+INFINITIVE | O3 las=DEFINITE reparaciones=repair-noun+PLURAL .
      clauses: 2=O 3=S2
    story.5:
      say: S el=DEFINITE señor_Silva=mr-silva | V sacó=take-out+PAST>take | P de=from su=his maletín=bag:el_maletín | O los=DEFINITE minuciosos=meticulous+PLURAL planos=technical-drawing+PLURAL | O2 que=RELATIVE | V2@verb-after-opener había=PAST_PERFECT+he terminado=finish+PARTICIPLE | T2 veinte=twenty años=year+PLURAL antes=earlier .
      clauses: 2=in-O
  questions:
    - ¿Qué les recordó el señor Silva a sus oyentes? | Cómo aprendieron a pescar. | El camino a la escuela. | Una gran inundación.
    - ¿Qué llevaba en el maletín? | Los planos para las reparaciones. | Fotos de su esposa. | Una piedra del puente.

contracts:
  title: Contratos
  patterns:
    rights-and-duties:
      name: Establecer derechos y obligaciones
      shape:
        - S tiene derecho a …
        - S está obligado a …
        - S deberá Vb O
      notes: formal-right-with(tener_derecho_a) formal-duty-with(estar_obligado_a) formal-duty-with(deberá)
    remote-condition:
      name: Prever un caso improbable
      shape:
        - en caso de que S V , S V
        - de V S , S V
      notes: remote-condition-with(en_caso_de_que) verb-form-after(en_caso_de_que,SUBJUNCTIVE) verb-form-after(de,INFINITIVE)
      forms:
        - si incumple → en caso de que incumpla
        - si surge → de surgir
  sentences:
    rights-and-duties.1:
      say: S el=DEFINITE inquilino=tenant | V tiene=have>be | O derecho=right-entitlement>entitled@formal-right-with(tener_derecho_a) | Vb a=LINKER usar=use+INFINITIVE | Ob el=DEFINITE jardín=garden | L2 y=and | V2 está=be:estar | C2 obligado=obliged@formal-duty-with(estar_obligado_a) | V2b a=LINKER mantenerlo=maintain+INFINITIVE+it .
      clauses: 2=main
      also: el inquilino tiene derecho de usar el jardín y está obligado a mantenerlo.
      not: obligado a > obligado de / obligado @verb-takes-preposition(obligado,a) / obligada a @adjective-agrees
    rights-and-duties.2:
      say: S todos=all los=DEFINITE empleados=employee+PLURAL | V deberán=must:deber+FUTURE>require@formal-duty-with(deberán) | Vb atenerse=adhere+INFINITIVE | O a=to las=DEFINITE rigurosas=stringent+FEMININE+PLURAL normas=rule+PLURAL de=of seguridad=safety del=of+DEFINITE laboratorio=laboratory .
      also:
        - todos los empleados deberán atenerse a las normas de seguridad rigurosas del laboratorio.
        - todos los empleados deberán atenerse a las normas rigurosas de seguridad del laboratorio.
      not: deberán > deberán que @word-not-needed(que) / deberá @verb-agrees / deberán a @word-not-needed(a)
    rights-and-duties.3:
      say: S el=DEFINITE contrato=contract | V estipula=stipulate | L2 que=that-clause | V2 debemos=must:deber+we@formal-duty-with(deber) | V2b pagar=pay+INFINITIVE | O2 cada=every factura=invoice | T2 en_un_plazo_de=within treinta=thirty días=day+PLURAL .
      clauses: 2=O
      also:
        - S V L2 (T2 V2-V2b) O2
        - S V L2 V2 V2b T2 O2
    rights-and-duties.4:
      say: M como=as única=sole+FEMININE beneficiaria=beneficiary+FEMININE , | S [ usted=you:usted+POLITE ] | V tiene=have | O derecho=right-entitlement@formal-right-with(tener_derecho_a) | Vb a=LINKER aceptar=accept+INFINITIVE o=or rechazar=reject+INFINITIVE>refuse | Ob la=DEFINITE herencia=inheritance .
      also:
        - M , V S O Vb Ob / S , M , V O Vb Ob / (S V) O Vb Ob M
        - como beneficiaria única, usted tiene derecho a aceptar o rechazar la herencia.
        - como única beneficiaria, usted tiene derecho a rechazar o aceptar la herencia.
      not: a aceptar > aceptar / en aceptar @verb-takes-preposition(tener_derecho,a) / a acepta @verb-form-after(a,INFINITIVE)
    rights-and-duties.5:
      say: S todo=every:todo participante=participant | V tiene=have | O derecho=right-entitlement@formal-right-with(tener_derecho_a) al=to+DEFINITE anonimato=anonymity , | O2 que=RELATIVE | S2 los=DEFINITE investigadores=researcher+PLURAL | V2 tienen=have | O2b el=DEFINITE deber=duty@formal-duty-with(tener_el_deber_de) | V2b de=LINKER proteger=protect+INFINITIVE .
      clauses: 2=in-O
      also: S V O , O2 V2 O2b V2b S2
    remote-condition.1:
      say: L2 en_caso_de=if:en_caso_de@remote-condition-with(en_caso_de_que) que=that-clause | S2 alguna=some>any de=of las=DEFINITE partes=party-contract+PLURAL | V2 incumpla=fail-to:incumplir+fulfill+SUBJUNCTIVE | O2 sus=its obligaciones=obligation+PLURAL contractuales=contractual+PLURAL , | S el=DEFINITE acuerdo=agreement | V se=REFLEXIVE extinguirá=end-verb:extinguirse+FUTURE | T de_inmediato=immediately:de_inmediato .
      also:
        - S V T L2 S2 V2 O2 / L2 S2 V2 O2 , V (T S)
        - S , L2 S2 V2 O2 , V T
      not: incumpla > incumple / incumplirá / incumpliría @verb-form-after(en_caso_de_que,SUBJUNCTIVE)
    remote-condition.2:
      say: L2 de=if:de@remote-condition-with(de_no_devolver) | X2 no=not | V2 devolver=repay+INFINITIVE | O2 el=DEFINITE préstamo=loan | T2 a_tiempo=on-time , | V@verb-before-new-subject se=REFLEXIVE devengarán=accrue+FUTURE | S intereses=interest-money adicionales=additional+PLURAL .
      also: L2 X2 V2 T2 O2 , V S / V S L2 X2 V2 (O2 T2)
      not: devolver > devuelve / devuelva / devolviendo @verb-form-after(de,INFINITIVE)
    remote-condition.3:
      say: M en=in el=DEFINITE improbable=unlikely caso=case@remote-condition-with(en_el_improbable_caso_de) de=of [ una=INDEFINITE ] disputa=dispute , | V mediará=mediate+FUTURE | S@new-subject-last una=INDEFINITE experta=expert+FEMININE independiente=independent .
      also:
        - M , S V / (S V) M
        - en el caso improbable de una disputa, mediará una experta independiente.
        - en el caso improbable de una disputa, una experta independiente mediará.
        - una experta independiente mediará en el caso improbable de una disputa.
    remote-condition.4:
      say: L2 de=if:de@remote-condition-with(de_surgir) | V2@verb-before-subject-after(de) surgir=arise+INFINITIVE | S2 alguna=some>any duda=doubt-noun sobre=about la=DEFINITE autenticidad=authenticity del=of+DEFINITE cuadro=painting , | V reembolsaremos=refund-verb+FUTURE+we | O el=DEFINITE precio=price íntegro=whole:íntegro .
      also:
        - V O L2 V2 S2
        - de surgir alguna duda sobre la autenticidad del cuadro, reembolsaremos íntegro el precio.
        - de surgir duda alguna sobre la autenticidad del cuadro, reembolsaremos el precio íntegro.
      not: surgir > surge / surja / surgiendo @verb-form-after(de,INFINITIVE)
    remote-condition.5:
      say: L2 en_el_supuesto_de=if:en_el_supuesto_de@remote-condition-with(en_el_supuesto_de_que) que=that-clause | S2 los=DEFINITE compradores=buyer+PLURAL | V2 desistieran=withdraw:desistir+PAST+SUBJUNCTIVE | O2 de=from la=DEFINITE compraventa=sale:la_compraventa , | V perderían=forfeit+CONDITIONAL+they | M irrevocablemente=irrevocably | O su=their depósito=deposit .
      also: L2 (S2 V2) O2 , V (M O) / S2 V (M O) L2 V2 O2 / V (M O) L2 S2 V2 O2 / L2 V2 O2 , S2 V (M O)
    story.1:
      say: L2 antes=before de=of | V2 dejar=leave-behind+INFINITIVE | O2 a=OBJECT su=his gato=cat | M2 con=with Mia=mia , | S el=DEFINITE señor_Silva=mr-silva | R le=she | V entregó=hand-verb+PAST | O un=INDEFINITE detallado=detailed contrato=contract .
    story.2:
      say: S el=DEFINITE gato=cat | V tiene=have>be | O derecho=right-entitlement>entitled al=to+DEFINITE sofá=sofa , | L2 y=and | S2 usted=you:usted+POLITE | V2 está=be:estar | C2 obligada=obliged+FEMININE | V2b a=LINKER servirle=serve+INFINITIVE+it | O2 el=DEFINITE desayuno=breakfast | T2 a=at:a las=DEFINITE cinco=five .
      clauses: 2=main
    story.3:
      say: L2 en_caso_de=if:en_caso_de que=that-clause | S2 usted=you:usted+POLITE | X2 no=not>fail-to+not | V2 se=REFLEXIVE despierte=wake-up+SUBJUNCTIVE , | S el=DEFINITE gato=cat | V expresará=express+FUTURE | O su=its queja=grievance | M sin=without demora=delay:la_demora .
    story.4:
      say: S Mia=mia | V obedeció=obey+PAST | M con_diligencia=diligently | L2 y=and , | T2 en=for:en toda=all>whole una=INDEFINITE semana=week , | X2 no=not | V2 llegó=arrive+PAST+she>be+she | T2b tarde=late-adv>late | T2c@time-after-verb ni_una_sola_vez=never:ni_una_sola_vez .
      clauses: 2=main
    story.5:
      say: L2 cuando=when-link | V2 volvió=return+PAST | S2 el=DEFINITE señor_Silva=mr-silva , | S los=DEFINITE asombrados=astonished+PLURAL clientes=client+PLURAL de=of Mia=mia | R le=he | V rogaron=beg+PAST | L3 que=that-clause | V3 prorrogara=prolong:prorrogar+PAST+SUBJUNCTIVE | O3 el=DEFINITE contrato=contract .
      clauses: 3=O
  questions:
    - ¿A qué obligaba el contrato a Mia? | A servir el desayuno a las cinco. | A regar el jardín. | A llamar todas las noches.
    - ¿Por qué querían los clientes que el contrato continuara? | Mia por fin era puntual. | Mia había bajado sus precios. | Les gustaba jugar con el gato.

research:
  title: La investigación
  patterns:
    to-what-extent:
      name: Decir hasta qué punto es cierto algo
      shape:
        - S V en qué medida S V
        - S V en la medida en que V
      notes: extent-with(en_qué_medida) extent-with(hasta_qué_punto) question-word-first
    denying-an-inference:
      name: Rechazar una conclusión precipitada
      shape:
        - S no significa que S V
        - que S V no significa que S V
      notes: deny-inference-with(no_significa_que) subjunctive-for-unreal
      forms:
        - significa que es → no significa que sea
        - se deduce que podemos → no se deduce que podamos
  sentences:
    to-what-extent.1:
      say: S el=DEFINITE estudio=study-noun | V examina=examine | M2 en=to:en qué=which:qué medida=extent@extent-with(en_qué_medida) | S2 la=DEFINITE falta=lack-noun de=of sueño=sleep-noun | V2 afecta=affect | O2 [ a=to ] la=DEFINITE capacidad=ability cognitiva=cognitive+FEMININE .
      clauses: 2=O
      also: S V M2 V2 S2 O2
      not: en qué medida > en que medida @word-for-this-sense(qué,que) / qué medida @word-needed(en) / en cómo medida @extent-with(en_qué_medida)
    to-what-extent.2:
      say: T todavía=yet | X no=not | V sabemos=know+we | M2 hasta=until>to qué=which:qué punto=extent:el_punto@extent-with(hasta_qué_punto) | S2 el=DEFINITE ruido=noise | V2 dificulta=hinder | O2 la=DEFINITE comunicación=communication entre=between [ las=DEFINITE ] ballenas=whale+PLURAL .
      clauses: 2=O
      also: (T X-V) M2 (S2 V2) O2
    to-what-extent.3:
      say: S una=INDEFINITE hipótesis=hypothesis | X solo=only | V es=be | C útil=useful | L2 en=to:en la=DEFINITE medida=extent@extent-with(en_la_medida_en_que) en=in que=that-clause | V2 puede=can+it | V2b ponerse_a_prueba=test-verb+INFINITIVE+PASSIVE .
      also: S V (C X) L2 V2 V2b / X L2 V2 V2b (S V-C) / X V C S L2 V2 V2b
      not: la medida > el medida @noun-gender(medida,FEMININE) / la extensión @word-for-this-sense(medida,extensión) / medida @word-needed(la)
    to-what-extent.4:
      say: V había=PAST_PERFECT+i subestimado=underestimate+PARTICIPLE | M2 hasta=until>to qué=which:qué punto=degree:el_punto@extent-with(hasta_qué_punto) | S2 mis=my propios=own prejuicios=preconception+PLURAL | V2 podían=can+IMPERFECT | V2b sesgar=skew+INFINITIVE | O2 los=DEFINITE resultados=result+PLURAL .
      clauses: 2=O
      also: V M2 V2 (S2 V2b-O2)
    to-what-extent.5:
      say: ¿ M en=to:en qué=which:qué medida=extent@extent-with(en_qué_medida) | V depende=depend | S la=DEFINITE exactitud=accuracy de=of sus=your:su pronósticos=forecast+PLURAL | O de=on:de los=DEFINITE datos=data meteorológicos=meteorological+PLURAL locales=local+PLURAL ?
      also:
        - M S V O / M V O S
        - S , ¿ M V O
      not: qué medida depende > que medida depende @word-for-this-sense(qué,que) / qué medida dependen @verb-agrees / cuánto medida depende @extent-with(en_qué_medida)
    denying-an-inference.1:
      say: S una=INDEFINITE correlación=correlation entre=between dos=two cosas=thing+PLURAL | X no=not | V significa=mean@deny-inference-with(no_significa_que) | L2 que=that-clause | S2 una=one | V2 cause=cause+SUBJUNCTIVE@subjunctive-for-unreal | O2 la=DEFINITE otra=other .
      clauses: 2=O
      not: significa que > significa de que @word-not-needed(de) / significan que @verb-agrees / significa qué @word-for-this-sense(que,qué)
    denying-an-inference.2:
      say: L2 [ el_hecho_de=fact:el_hecho_de ] que=that-clause>because | S2 un=INDEFINITE profesor=professor eminente=eminent | V2 apoye=support+SUBJUNCTIVE | O2 una=INDEFINITE teoría=theory | X no=not | V significa=mean@deny-inference-with(no_significa_que) | L3 que=that-clause | V3 sea=be+SUBJUNCTIVE+it | C3 correcta=correct+FEMININE .
      clauses: 2=S 3=O
      also: el hecho de que un eminente profesor apoye una teoría no significa que sea correcta.
      not: sea > ser / siendo @subjunctive-for-unreal / sean @verb-agrees
    denying-an-inference.3:
      say: S el=DEFINITE cambio=change-noun | V es=be | C casi=almost imperceptible=imperceptible , | L2 pero=but | M2 [ de=from ahí=there:ahí ] | X2 no=not | V2 se=REFLEXIVE deduce=follow-logically@deny-inference-with(no_se_deduce_que) | L3 que=that-clause | V3 podamos=can+SUBJUNCTIVE+we | V3b ignorarlo=ignore+INFINITIVE+it .
      clauses: 2=main 3=S2
      also: S V C , L2 X2 V2 M2 L3 V3 V3b
    denying-an-inference.4:
      say: V2 encontrar=find+INFINITIVE | O2 estas=this piezas=artifact+PLURAL | P2 aquí=here | X no=not | V demuestra=prove@deny-inference-with(no_demuestra_que) | L3 que=that-clause | V3 se=PASSIVE fabricaran=make:fabricar+PAST+SUBJUNCTIVE | P3 aquí=here .
      clauses: 2=S 3=O
      also: V2 P2 O2 X V L3 V3 P3
      not: encontrar > encontrando / encontrado / encuentra @form-needed(INFINITIVE)
    denying-an-inference.5:
      say: M de=from pruebas=evidence tan=such:tan escasas=meager+FEMININE+PLURAL | X no=not | V se=IMPERSONAL>one-general puede=can | Vb concluir=conclude+INFINITIVE@deny-inference-with(no_se_puede_concluir_que) | L2 que=that-clause | S2 este=this aditivo_alimentario=food-additive | V2 sea=be+SUBJUNCTIVE | C2 inofensivo=harmless .
      clauses: 2=O
      also:
        - (M X-V-Vb) L2 (S2 V2-C2)
        - de tan escasas pruebas no se puede concluir que este aditivo alimentario sea inofensivo.
        - no se puede concluir de tan escasas pruebas que este aditivo alimentario sea inofensivo.
    story.1:
      say: S Nina=nina | V estaba=PROGRESSIVE+IMPERFECT | Vb midiendo=measure+GERUND | M2 hasta=until>to qué=which:qué punto=extent:el_punto | V2 influye=influence-verb | S2 el=DEFINITE color=color | O2 en=in el=DEFINITE comportamiento=behavior de=of las=DEFINITE abejas=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: S sus=her resultados=result+PLURAL | V parecían=seem+IMPERFECT | C inequívocos=unequivocal+PLURAL , | L2 pues=because:pues | S2 casi=almost todas=all>every las=DEFINITE abejas=bee+PLURAL | V2 volaban=fly+IMPERFECT | P2 hacia=toward>to las=DEFINITE flores=flower+PLURAL azules=blue+PLURAL junto_a=next-to la=DEFINITE cerca=fence de=of Sara=sara .
    story.3:
      say: L2 el=DEFINITE hecho=fact de=of que=that-clause | V2 se=REFLEXIVE reúnan=gather+SUBJUNCTIVE+they | P2 allí=there | X no=not | V demuestra=prove | L3 que=that-clause | V3 prefieran=prefer+SUBJUNCTIVE+they | O3 el=DEFINITE azul=blue .
      clauses: 2=S 3=O
    story.4:
      say: V resultó=turn-out+PAST | L2 que=that-clause | S2 la=DEFINITE hija=daughter pequeña=small+FEMININE de=of Sara=sara | R2 les=they>bee | V2 había=PAST_PERFECT estado=PROGRESSIVE | V2b sirviendo=serve+GERUND | M2 a_escondidas=surreptitiously | O2 agua=water con=with azúcar=sugar | R2b a=to las=DEFINITE abejas=bee+PLURAL .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V revisó=revise+PAST | O su=her metodología=methodology | L2 y=and , | P2 en=in el=DEFINITE artículo=article publicado=publish+PARTICIPLE , | V2 dio_las_gracias=thank:dar_las_gracias+PAST | R2 a=to su=her colega=colleague más=most joven=young .
      clauses: 2=main
  questions:
    - ¿Por qué se reunían las abejas junto a la cerca? | Una niña les daba agua con azúcar. | Preferían las flores azules. | Allí no hacía viento.
    - ¿A quién dio las gracias Nina en su artículo? | A la hija de Sara. | A su profesor. | Al señor Silva.

diplomacy:
  title: Diplomacia
  patterns:
    softened-disagreement:
      name: Discrepar con delicadeza
      shape:
        - me pregunto si S no V C
        - puede que V , pero S V
      notes: soften-with(me_pregunto_si) concede-return-with(puede_que,pero)
      forms:
        - es → me pregunto si no será
        - ayuda → ¿no ayudaría…?
    tactful-refusal:
      name: Decir que no con tacto
      shape:
        - me temo que V
        - lamentamos no V
        - con gusto V , pero S V
      notes: tactful-refusal-with(me_temo_que) soften-with(preferiría)
      forms:
        - no quiero → preferiría no
        - no podemos → lamentamos no poder
  sentences:
    softened-disagreement.1:
      say: X con_el_debido_respeto=with-all-due-respect , | V me=REFLEXIVE pregunto=wonder+i@soften-with(me_pregunto_si) | L2 si=whether | S2 esta=this táctica=tactic | X2 [ no=not ] | V2 será=be+PRESUMPTIVE>may+be | C2 algo=somewhat contraproducente=counterproductive .
      clauses: 2=O
      also: (X , V / V , X ,) L2 (S2 X2 V2 C2 / X2 V2 (S2 C2)) / V L2 S2 X2 V2 C2 , X
      not: pregunto si > pido si @word-for-this-sense(preguntar,pedir) / pregunto que @indirect-question-with(si) / pregunto sí @word-for-this-sense(si,sí)
    softened-disagreement.2:
      say: V entiendo=understand+i | O tu=your frustración=frustration , | L2 pero=but | X2 no=not | V2 estoy=be:estar+i | C2 seguro=certain@soften-with(no_estoy_seguro_de_que) | L3 de=LINKER que=that-clause | V3 actuara=act+PAST+SUBJUNCTIVE+he | M3 con=with>because-of malicia=malice .
      clauses: 2=main 3=O2
      not: estoy seguro > soy seguro @be-for-state(estar) / estoy segura @form-matches-speaker / tengo seguro @word-for-this-sense(estar,tener)
    softened-disagreement.3:
      say: V@verb-before-clause puede=may@concede-return-with(puede_que,pero) | L2 que=that-clause | V2 tengas=have+SUBJUNCTIVE+you>be+you | O2 razón=reason>right-person , | L3 pero=but ¿ | X3 no=not | O3 nos=we | V3 ayudaría=help+CONDITIONAL@soften-with(ayudaría) | M3 más=more | S3 un=INDEFINITE tono=tone más=more conciliador=conciliatory ?
      clauses: 2=S 3=main
      also: V L2 V2 O2 , L3 ¿ S3 X3 O3 V3 M3
      not: tengas > tienes / tendrás @verb-form-after(puede_que,SUBJUNCTIVE) / seas @fixed-expression(tener_razón)
    softened-disagreement.4:
      say: V vemos=see+we | O el=DEFINITE asunto=matter | M de=of manera=way algo=somewhat>slightly@soften-with(algo) diferente=different>differently , | L2 ya_que=because:ya_que | S2 la=DEFINITE rentabilidad=profitability | X2 no=not | V2 es=be | C2 nuestra=our única=sole+FEMININE preocupación=concern .
      also: V (O M) , L2 (S2 X2 V2 C2 / C2 X2 V2 S2) / L2 S2 X2 V2 C2 , V (O M)
    softened-disagreement.5:
      say: X quizá=perhaps@soften-with(quizá) | V me=REFLEXIVE equivoque=mistaken:equivocarse+SUBJUNCTIVE+i , | L2 pero=but | S2 estas=this cifras=figure-number+PLURAL | X2 no=not | V2 parecen=seem | V2b respaldar=substantiate+INFINITIVE | O2 su=your:su afirmación=claim-noun .
      clauses: 2=main
      also: X V , L2 S2 V2 X2 V2b O2
    tactful-refusal.1:
      say: L2 aunque=although | V2 agradezco=appreciate+i | O2 su=your:su generosa=generous+FEMININE propuesta=proposition , | V me=REFLEXIVE temo=fear-verb+i>regret+i@tactful-refusal-with(me_temo_que) | L3 que=that-clause | V3 debo=must:deber+i | V3b declinarla=decline+INFINITIVE+it .
      clauses: 3=O
      also:
        - V L3 V3 V3b , L2 V2 O2 / V L3 , L2 V2 O2 , V3 V3b
        - aunque agradezco su propuesta generosa, me temo que debo declinarla.
      not: temo que > temo de que @word-not-needed(de) / asusto que @tactful-refusal-with(me_temo_que) / teme que @verb-agrees
    tactful-refusal.2:
      say: V lamentamos=regret+we@tactful-refusal-with(lamentamos) | X2 no=not | V2 estar=be:estar+INFINITIVE | C2 en_condiciones=able:en_condiciones | V2b de=LINKER subvencionar=subsidize+INFINITIVE | O2 su=your:su festival=festival | T2 este=this año=year .
      clauses: 2=O
      also: T2 V X2 V2 C2 V2b O2 / V X2 V2 (T2 C2 V2b / C2 (T2 V2b)) O2
      not: estar > estamos / estando @form-needed(INFINITIVE) / ser @be-for-state(estar)
    tactful-refusal.3:
      say: E me=i | V conmueve=touched:conmover | S su=your:su confianza=trust-noun , | L2 pero=but | V2 preferiría=prefer+CONDITIONAL+i@soften-with(preferiría) | X3 no=not | V3 actuar=act+INFINITIVE | C3 como=as intermediaria=intermediary+FEMININE .
      clauses: 2=main 3=O2
      also: S E V , L2 V2 X3 V3 C3
      not: no actuar > actuar no @negation-before-verb / no actuando / no actúo @verb-form-after(preferir,INFINITIVE)
    tactful-refusal.4:
      say: M con_gusto=gladly | V editaría=edit+CONDITIONAL+i | O la=DEFINITE antología=anthology , | L2 pero=but | X2 lamentablemente=unfortunately@tactful-refusal-with(lamentablemente) | V2 tengo=have+i>be | O2 la=DEFINITE agenda=schedule:la_agenda | C2@complement-after-object llena=full+FEMININE .
      clauses: 2=main
      also: (M V O / V (M O)) , L2 (X2 V2 (O2 C2) / V2 O2 C2 , X2)
    tactful-refusal.5:
      say: L2 aunque=although | X2 no=not | V2 somos=be+we | C2 reacios=averse+PLURAL | M2 a=to una=INDEFINITE futura=future-adj+FEMININE colaboración=collaboration , | X lamentablemente=unfortunately@tactful-refusal-with(lamentablemente) | Xb no=not | V podemos=can+we | Vb aceptar=accept+INFINITIVE | O estas=this condiciones=terms .
      also:
        - X Xb V Vb O , L2 X2 V2 C2 M2 / L2 X2 V2 C2 M2 , Xb V Vb O , X
        - aunque no somos reacios a una colaboración futura, lamentablemente no podemos aceptar estas condiciones.
        - lamentablemente no podemos aceptar estas condiciones, aunque no somos reacios a una colaboración futura.
        - L2 X2 V2 C2 M2 , Xb V , X , Vb O
    story.1:
      say: S Omar=omar , | S2 que=RELATIVE | V2 se=REFLEXIVE>self consideraba=consider-regard+IMPERFECT | C2 un=INDEFINITE virtuoso=virtuoso de=of la=DEFINITE guitarra=guitar , | V se=REFLEXIVE ofreció=offer+PAST | Vb a=LINKER tocar=play-music+INFINITIVE | T todas=all>every las=DEFINITE noches=evening+PLURAL | P en=in el=DEFINITE restaurante=restaurant de=of Tom=tom .
      clauses: 2=in-S
    story.2:
      say: L2 por_mucho_que=although:por_mucho_que | V2 valore=value-verb+SUBJUNCTIVE+i | O2 tu=your ofrecimiento=offer-noun:el_ofrecimiento , | X no=not | V podría=can+CONDITIONAL+i | Vb privar=deprive+INFINITIVE | O a=OBJECT tu=your familia=family | M de=of tu=your compañía=companionship .
    story.3:
      say: V es=be | C muy=very atento=thoughtful | M de_tu_parte=of:de_parte_de+you , | L2 pero=but | X2 quizá=perhaps | V2 sobrestimes=overestimate+SUBJUNCTIVE+you | M2 un_poco=a-little>slightly | O2 nuestro=our sacrificio=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V confesó=confess+PAST | T por_fin=finally | L2 que=that-clause , | T2 en_una_ocasión=once:en_una_ocasión , | S2 las=DEFINITE melancólicas=melancholy+FEMININE+PLURAL canciones=song+PLURAL de=of Omar=omar | V2 habían=PAST_PERFECT hecho=make+CAUSATIVE | V2b llorar=cry+INFINITIVE | O2 a=OBJECT dos=two clientes=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T ahora=now | S Omar=omar | X solo=only | V toca=play-music | Tb a=at:a la=DEFINITE hora_de_cierre=closing-time , | L2 y=and | S2 los=DEFINITE comensales=guest:el_comensal+PLURAL | V2 se=REFLEXIVE dispersan=disperse | T2 en_cuestión_de=within:en_cuestión_de minutos=minute+PLURAL .
      clauses: 2=main
  questions:
    - ¿Por qué se negó Tom al principio? | Las canciones de Omar habían hecho llorar a unos clientes. | Omar pedía demasiado dinero. | El restaurante era demasiado pequeño.
    - ¿Cuándo toca Omar ahora? | A la hora de cierre. | A la hora del almuerzo. | Solo en los cumpleaños.

literature:
  title: Literatura
  patterns:
    setting-a-scene:
      name: Ambientar una escena
      shape:
        - S V P , y S V P
        - P V S
      notes: imperfective-for-ongoing place-first new-subject-last
      forms:
        - soplar → soplaba
        - relucir → relucía
        - alzarse → se alzaba
    foreshadowing:
      name: Anticipar lo que está por venir
      shape:
        - poco imaginaba S que S V
        - años después , S V O
      notes: foreshadow-with(cambiaría) literary-form(habría_de)
      forms:
        - cambió → cambiaría
        - fue → habría de ser
  sentences:
    setting-a-scene.1:
      say: S el=DEFINITE lago=lake | V relucía=shimmer+IMPERFECT@imperfective-for-ongoing | P a=in:a la=DEFINITE luz_de_la_luna=moonlight , | L2 y=and | S2 una=INDEFINITE campana=bell lejana=distant+FEMININE | V2 resonaba=echo-verb+IMPERFECT | P2 por=through:por el=DEFINITE valle=valley .
      clauses: 2=main
      also:
        - ((S V) P / P (S V)) , L2 ((S2 V2) P2 / (P2 V2) S2) / S2 V2 P2 , L2 S V P
        - el lago relucía a la luz de la luna, y una lejana campana resonaba por el valle.
      not: relucía > relucirá @tense-matches-time / relucían @verb-agrees / relucido @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P al=at:a+DEFINITE fondo=end:el_fondo del=of+DEFINITE huerto=orchard | V@verb-before-new-subject se=REFLEXIVE alzaba=stand:alzarse+IMPERFECT@imperfective-for-ongoing | S@new-subject-last una=INDEFINITE casa=house austera=austere+FEMININE con=with una=INDEFINITE desvencijada=rickety+FEMININE escalera=staircase de_madera=wooden .
      also:
        - S V P / V P S
        - al fondo del huerto se alzaba una austera casa con una desvencijada escalera de madera.
        - al fondo del huerto se alzaba una casa austera con una escalera de madera desvencijada.
        - al fondo del huerto se alzaba una austera casa con una escalera de madera desvencijada.
        - al fondo del huerto se alzaba una casa austera con una escalera desvencijada de madera.
      not: se alzaba > se alzaban @verb-agrees / se alzando @form-needed(IMPERFECT) / le alzaba @reflexive-verb(se)
    setting-a-scene.3:
      say: P fuera=outside-adv | V soplaba=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last un=INDEFINITE vendaval=gale , | L2 mientras=while | P2 dentro=inside-adv | S2 los=DEFINITE viajeros=traveler+PLURAL | V2 se=REFLEXIVE acurrucaban=huddle+IMPERFECT | P2b alrededor=around de=of una=INDEFINITE vela=candle parpadeante=flicker:parpadeante .
      also:
        - (P (V S) / (V S) P) , L2 ((P2 S2) V2 / S2 V2 P2 / P2 V2 S2) P2b / L2 P V S , P2 S2 V2 P2b
        - fuera soplaba un vendaval, mientras dentro los viajeros se acurrucaban alrededor de una parpadeante vela.
    setting-a-scene.4:
      say: P muy=very>high por_encima=over:por_encima de=of la=DEFINITE ciudad=town dormida=asleep+FEMININE>sleep , | S un=INDEFINITE búho=owl solitario=solitary | V permanecía=remain:permanecer+IMPERFECT@imperfective-for-ongoing posado=perch+PARTICIPLE | Pb en=on un=INDEFINITE balcón=balcony de=of hierro=iron labrado=ornate:labrado .
      also:
        - S V Pb , P / P , V (S Pb) / P , Pb V S
        - muy por encima de la ciudad dormida, un solitario búho permanecía posado en un balcón de hierro labrado.
    setting-a-scene.5:
      say: S la=DEFINITE marea=tide | V bajaba=ebb+IMPERFECT@imperfective-for-ongoing , | L2 y=and | S2 el=DEFINITE puerto=harbor vacío=empty | V2 olía=smell+IMPERFECT | O2 a=of:a@verb-takes-preposition(oler,a) sal=salt .
      clauses: 2=main
      also: V S , L2 S2 V2 O2 / S2 V2 O2 , L2 (S V)
      not: olía a > olía de / olía con @verb-takes-preposition(oler,a) / olían a @verb-agrees
    foreshadowing.1:
      say: M@emphasis-first poco=little-amount>not | V@verb-after-focus imaginaba=know:imaginar+IMPERFECT | S [ ella=she ] | L2 que=that-clause | S2 aquella=that:aquel>this nimiedad=trifle | V2 cambiaría=change+CONDITIONAL@foreshadow-with(cambiaría) | O2 el=DEFINITE rumbo=course-direction de=of su=her vida=life .
      clauses: 2=O
      also: S M V L2 S2 V2 O2
      not: cambiaría > cambiará / cambie / cambiando @foreshadow-with(cambiaría)
    foreshadowing.2:
      say: T años=year+PLURAL después=later | V recordaría=remember+CONDITIONAL+he@foreshadow-with(recordaría) | O su=her inescrutable=inscrutable sonrisa=smile-noun | L2 y=and | V2 entendería=understand+CONDITIONAL | T2 por_fin=finally | O2 su=its significado=meaning .
      clauses: 2=main
      also:
        - (T V O / V (T O)) L2 (T2 V2 O2 / V2 (T2 O2))
        - años después recordaría su sonrisa inescrutable y entendería por fin su significado.
        - años después recordaría su sonrisa inescrutable y por fin entendería su significado.
    foreshadowing.3:
      say: S ninguno=none:ninguno>nobody de=of nosotros=we | V sospechaba=suspect+IMPERFECT@foreshadow-with(ninguno_sospechaba) | T entonces=at-that-time | L2 que=that-clause | S2 aquella=that:aquel suave=gentle lluvia=rain | V2 presagiaba=herald+IMPERFECT | O2 la=DEFINITE inundación=flood del=of+DEFINITE siglo=century .
      clauses: 2=O
      also:
        - (T S) V L2 S2 V2 O2
        - ninguno de nosotros sospechaba entonces que aquella lluvia suave presagiaba la inundación del siglo.
        - entonces ninguno de nosotros sospechaba que aquella lluvia suave presagiaba la inundación del siglo.
    foreshadowing.4:
      say: S [ aquel=that:aquel>it ] | V habría=AUXILIARY+CONDITIONAL@foreshadow-with(habría_de) | Vb de=LINKER ser=be+INFINITIVE | C su=their último=last verano=summer juntas=together+FEMININE | T antes=before de=of la=DEFINITE ruptura=rift entre=between sus=their familias=family+PLURAL .
      also: T , S V Vb C / V Vb S C T
      not: de ser > ser @word-needed(de) / a ser @verb-linker(de) / de sido @verb-form-after(de,INFINITIVE)
    foreshadowing.5:
      say: S el=DEFINITE tiempo=time | V acabaría=end-verb:acabar+CONDITIONAL>eventually@foreshadow-with(acabaría) | Vb dándome=give+GERUND+i>vindicate+i | O la=DEFINITE razón=reason>vindicate , | L2 pero=but | T2 aquella=that:aquel noche=evening | S2 mi=my advertencia=warning | V2 fue=PASSIVE+PAST recibida=receive+PARTICIPLE+FEMININE | M2 con=with burlas=derision+PLURAL .
      clauses: 2=main
      also: S V Vb O , L2 S2 (T2 V2 M2 / V2 (T2 M2))
      not: dándome > darme / dado / daría @form-needed(GERUND)
    story.1:
      say: S la=DEFINITE niebla=fog | V se=REFLEXIVE extendía=lie:extenderse+IMPERFECT | P sobre=over el=DEFINITE río=river , | L2 y=and | S2 una=INDEFINITE figura=figure-person desolada=forlorn+FEMININE | V2 esperaba=wait+IMPERFECT | C2 sentada=sit+FEMININE | O2 el=DEFINITE último=last autobús=bus .
      clauses: 2=main
    story.2:
      say: V era=be+IMPERFECT | C Leo=leo , | S2 que=RELATIVE | V2 cavilaba=brood+IMPERFECT | M2 sobre=about la=DEFINITE novela=novel | O3 que=RELATIVE | T3 ya=already | V3 habían=PAST_PERFECT rechazado=reject+PARTICIPLE | S3 nueve=nine editoriales=publisher+PLURAL .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: V dejó=leave-behind+PAST+he | O el=DEFINITE manuscrito=manuscript | P en=on el=DEFINITE banco=bench , | L2 sin=without>not | V2 sospechar=suspect+INFINITIVE>know | L3 que=that-clause | V3 volvería=return+CONDITIONAL+it | P3 a=to sus=his manos=hand+PLURAL | T3 en_menos_de=within:en_menos_de una=INDEFINITE semana=week .
      clauses: 3=O2
    story.4:
      say: S el=DEFINITE conductor=driver del=of+DEFINITE autobús=bus | O lo=it | V encontró=find+PAST , | O2 lo=it | V2 leyó=read+PAST | T2 en_una_noche=overnight | L3 y=and | R3 se=she>daughter | O3 lo=it | V3 pasó=hand-verb:pasar+PAST | R3b a=to su=his hija=daughter , | S4 que=RELATIVE | V4 era=be+IMPERFECT | C4 editora=editor+FEMININE .
      clauses: 2=main 3=main 4=in-R3b
    story.5:
      say: V volvió=return+PAST+it | M con=with un=INDEFINITE contrato=contract y=and una=INDEFINITE nota=note del=from+DEFINITE conductor=driver , | S2 que=RELATIVE | V2 exigía=demand+IMPERFECT | O2 una=INDEFINITE continuación=sequel .
      clauses: 2=in-M
  questions:
    - ¿Dónde dejó Leo su manuscrito? | En un banco. | En el autobús. | En la biblioteca.
    - ¿Quién era la editora? | La hija del conductor. | La esposa del conductor. | Una amiga de Mia.

layers:
  title: Capas
  patterns:
    nested-clauses:
      name: Poner una idea dentro de otra
      shape: S V que … que V O V O
      notes: nested-clauses that-clause-with(que) relative-after-noun
    the-aside:
      name: Intercalar un comentario
      shape:
        - S , todo hay que decirlo , V …
        - S , que por cierto V O , V …
      notes: extra-information aside-after-phrase
  sentences:
    nested-clauses.1:
      say: V sospecho=suspect+i | L2 que=that-clause | S2 el=DEFINITE hombre=man | S3 que=RELATIVE@nested-clauses | R3 nos=we | V3 vendió=sell+PAST | O3 este=this reloj=clock antiguo=antique | V2 [ se=REFLEXIVE ] inventó=fabricate+PAST | O2 toda=all>whole la=DEFINITE historia=story:la_historia de=of su=its origen=origin .
      clauses: 2=O 3=in-S2
      also: sospecho que el hombre que nos vendió este antiguo reloj se inventó toda la historia de su origen.
      not: hombre que > hombre quien / hombre cual @relative-with(que) / hombre @word-needed(que)
    nested-clauses.2:
      say: S la=DEFINITE conservadora=curator+FEMININE | V admitió=admit+PAST | L2 que=that-clause | S2 el=DEFINITE jarrón=vase | O3 que=RELATIVE@nested-clauses | V3@verb-after-opener había=PAST_PERFECT comprado=buy+PARTICIPLE | S3 el=DEFINITE museo=museum | V2 era=be+IMPERFECT | C2 una=INDEFINITE copia=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 (S2 O3 S3 V3 V2 C2 / V2 C2 S2 O3 (V3 S3))
      not: jarrón que > jarrón @word-needed(que) / jarrón cual / jarrón quien @relative-with(que)
    nested-clauses.3:
      say: ¿ V sabes=know+you | L2 si=whether | S2 los=DEFINITE conductores=driver+PLURAL | S3 cuyos=whose-link@nested-clauses camiones=truck+PLURAL | V3 chocaron=collide+PAST | T3 ayer=yesterday | V2 siguen=continue>be+still | P2 en=in el=DEFINITE hospital=hospital ?
      clauses: 2=O 3=in-S2
      also: V L2 V2 P2 S2 S3 V3 T3 / V L2 S2 S3 T3 V3 V2 P2
      not: cuyos > cuyo @word-agrees-with(cuyos,camiones) / quienes @whose-with(cuyos) / cuyos los @word-not-needed(los)
    nested-clauses.4:
      say: E me=i | V alegra=glad:alegrar | L2 que=that-clause | S2 el=DEFINITE capítulo=chapter | O3 que=RELATIVE@nested-clauses | S3 mi=my editora=editor+FEMININE | V3 consideraba=consider-regard+IMPERFECT | C3 superfluo=superfluous | V2 se=REFLEXIVE convirtiera=become:convertirse+PAST+SUBJUNCTIVE | C2 en=into el=DEFINITE favorito=favorite de=of los=DEFINITE lectores=reader+PLURAL .
      clauses: 2=S 3=in-S2
      also: E V L2 S2 O3 V3 C3 S3 V2 C2
    nested-clauses.5:
      say: S los=DEFINITE médicos=doctor+PLURAL | V advierten=warn | L2 que=that-clause | S2 las=DEFINITE personas=person+PLURAL>people | S3 que=RELATIVE@nested-clauses | V3 duermen=sleep | M3 demasiado=too poco=little-amount | V2 son=be | C2 más=more propensas=prone+FEMININE+PLURAL | M2 a=to [ las=DEFINITE ] infecciones=infection+PLURAL .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S la=DEFINITE decisión=decision , | O2@emphasis-first [ todo=everything@fixed-expression(todo_hay_que_decirlo) ] | V2 hay=must:haber_que que=must+PART | V2b decirlo=say+INFINITIVE+it , | V se=PASSIVE tomó=take+PAST>make | M demasiado=too rápido=quickly:rápido y=and sin=without consulta=consultation alguna=any:alguno .
      also:
        - O2 V2 V2b , S V M / S V M , O2 V2 V2b / S V , O2 V2 V2b , M
        - la decisión, todo hay que decirlo, se tomó sin consulta alguna y demasiado rápido.
      not: hay que > hay de / es que / hay @fixed-expression(todo_hay_que_decirlo)
    the-aside.2:
      say: S mi=my hermano_mayor=older-brother , | S2 que=RELATIVE | X2@aside-after-phrase por_cierto=incidentally@extra-information | V2 aborrece=abhor | O2 los=DEFINITE discursos=speech+PLURAL largos=long+PLURAL , | V habló=speak+PAST | T [ durante=for-duration ] casi=almost dos=two horas=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 (X2 O2) , V T
        - mi hermano mayor, que por cierto aborrece los largos discursos, habló durante casi dos horas.
        - mi hermano mayor, que por cierto aborrece los discursos largos, habló casi durante dos horas.
        - X2 , S , S2 V2 O2 , V T
    the-aside.3:
      say: S la=DEFINITE carretera=road de=of montaña=mountain , | L2 como=as@extra-information | X2 probablemente=probably | V2 recordará=remember+PRESUMPTIVE+you , | V tiene=have>be | O fama=fame>notoriously de=of traicionera=treacherous+FEMININE | T en=in invierno=winter .
      also: L2 (X2 V2) , (S V O T / T S V O) / S V O T , L2 X2 V2 / S , L2 V2 X2 , V O T / S , L2 X2 V2 , T V O / T S , L2 X2 V2 , V O
      not: como > cómo @word-for-this-sense(como,cómo) / tan @word-for-this-sense(como,tan) / como de @word-not-needed(de)
    the-aside.4:
      say: S el=DEFINITE parecido=resemblance con=with su=her madre=mother , | L2@linker-first y=and@extra-information | X2 no=not | V2 exagero=exaggerate+i , | V es=be | C realmente=really asombroso=uncanny .
      also:
        - S V C , L2 X2 V2 / S V , L2 X2 V2 , C / L2 X2 V2 , S V C
        - el parecido con su madre, y no exagero, realmente es asombroso.
    the-aside.5:
      say: S nuestro=our método=method , | L2 si=if [ es_que=EMPHASIS@extra-information ] | V2 puede=can+one-general | V2b llamarse=call-name+INFINITIVE+it | C2 método=method , | V era=be+IMPERFECT | C bastante=rather improvisado=haphazard | T al_principio=at-first .
      also: T , S , L2 V2 V2b C2 , V C / S , L2 V2 V2b C2 , (T V) C / (S V C T / T S V C) , L2 V2 V2b C2
      not: puede > pueda / poder / pudiendo @form-needed(INDICATIVE)
    story.1:
      say: S Leo=leo | V temía=fear-verb+IMPERFECT | L2 que=that-clause | S2 los=DEFINITE amigos=friend+PLURAL | S3 que=RELATIVE | V3 habían=PAST_PERFECT inspirado=inspire+PARTICIPLE | O3 sus=his personajes=character-story+PLURAL | V2 se_tomaran_a_mal=resent+PAST+SUBJUNCTIVE | O2 sus=their retratos=portrait+PLURAL .
      clauses: 2=O 3=in-S2
    story.2:
      say: S la=DEFINITE novela=novel , | V2 hay=must:haber_que que=must+PART | V2b admitirlo=admit+INFINITIVE+it , | V describía=describe+IMPERFECT | M en_detalle=in-detail | O todas=all sus=their manías=idiosyncrasy+PLURAL .
    story.3:
      say: M para=for>to su=his consternación=consternation , | S la=DEFINITE señora_Novak=ms-novak , modelo=model-original de=of su=his altiva=haughty+FEMININE reina=queen , | V pidió=ask-request+PAST | Vb ver=see+INFINITIVE | O ~lo=he .
    story.4:
      say: V creo=think:creer+i | L2 que=that-clause | S2 la=DEFINITE reina=queen , | O3 a=OBJECT quien=RELATIVE | S3 todos=everyone | V3 tachan=call-name:tachar | C3 de=as:de difícil=difficult , | V2 es=be | C2 su=your:su único=sole personaje=character-story sensato=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T luego=then:luego , | M sin=without una=INDEFINITE palabra=word de=of reproche=reproach , | R le=he | V entregó=hand-verb+PAST+she | O una=INDEFINITE lista=list de=of cuarenta=forty faltas=mistake:la_falta+PLURAL de=of ortografía=spelling .
  questions:
    - ¿Qué le parecía la reina a la señora Novak? | Sensata. | Cruel. | Aburrida.
    - ¿Qué le dio a Leo? | Una lista de errores. | Una carta de su abogado. | Un libro para que lo firmara.

near-misses:
  title: Por poco
  patterns:
    deciding-factor:
      name: Nombrar lo que fue decisivo
      shape:
        - de no ser por … , S V
        - si no fuera por … , S V
      notes: were-it-not-with(de_no_ser_por) unreal-result-with(habría)
      forms:
        - si no fuera por → de no ser por
        - si no hubiera sido por → de no haber sido por
    on-the-verge:
      name: Estar a punto de ocurrir
      shape:
        - S está a punto de Vb
        - S está al borde de …
      notes: on-the-verge-with(a_punto_de) on-the-verge-with(al_borde_de) be-for-state(estar)
      forms:
        - llorar → a punto de llorar
        - las lágrimas → al borde de las lágrimas
  sentences:
    deciding-factor.1:
      say: L2 de=if:de@were-it-not-with(de_no_ser_por) | X2 no=not | V2 ser=be+INFINITIVE | M2 por=for:por la=DEFINITE subvención=subsidy anual=annual , | S el=DEFINITE teatro=theater | V habría=PERFECT+CONDITIONAL cerrado=close+PARTICIPLE | T hace_mucho=long-ago .
      also: (S V T / T V S) L2 X2 V2 M2 / S , L2 X2 V2 M2 , V T / L2 X2 V2 M2 , (T (S V) / S T V)
      not: ser por > fuera por @verb-form-after(de,INFINITIVE) / ser para / estar por @were-it-not-with(de_no_ser_por)
    deciding-factor.2:
      say: L2 de=if:de@were-it-not-with(de_no_haber_sido_por) | X2 no=not | V2 haber=PERFECT+INFINITIVE sido=be+PARTICIPLE | M2 por=for:por su=your:su sabio=wise consejo=counsel , | V habría=PERFECT+CONDITIONAL+i firmado=sign+PARTICIPLE | O ese=that contrato=contract .
      also:
        - V O L2 X2 V2 M2
        - de no haber sido por su consejo sabio, habría firmado ese contrato.
      not: haber sido > había sido @verb-form-after(de,INFINITIVE) / haber estado @were-it-not-with(de_no_haber_sido_por) / sido @word-needed(haber)
    deciding-factor.3:
      say: L2 si=if@were-it-not-with(si_no_fuera_por) | X2 no=not | V2 fuera=be+PAST+SUBJUNCTIVE | M2 por=for:por el=DEFINITE suplicio=drudgery:el_suplicio diario=daily de=of lavar=wash+INFINITIVE [ los=DEFINITE ] platos=dishes , | S mi=my trabajo=job | V sería=be+CONDITIONAL | C perfecto=perfect .
      also:
        - S V C L2 X2 V2 M2 / S , L2 X2 V2 M2 , V C
        - si no fuera por el diario suplicio de lavar los platos, mi trabajo sería perfecto.
        - mi trabajo sería perfecto si no fuera por el diario suplicio de lavar los platos.
      not: fuera por > sería por / sea por @past-form-for-unreal / fuera para @were-it-not-with(si_no_fuera_por)
    deciding-factor.4:
      say: M sin=without@were-it-not-with(sin) la=DEFINITE notable=remarkable agilidad=agility de=of nuestra=our portera=goalkeeper+FEMININE , | V habríamos=PERFECT+CONDITIONAL+we perdido=lose-game+PARTICIPLE | O la=DEFINITE final=final-match .
      also:
        - V O M
        - sin la agilidad notable de nuestra portera, habríamos perdido la final.
        - habríamos perdido la final sin la agilidad notable de nuestra portera.
    deciding-factor.5:
      say: L2 si=if@were-it-not-with(si_no_fuera_por) | X2 no=not | V2 fuera=be+PAST+SUBJUNCTIVE | M2 por=for:por su=his timidez=timidity , | S todos=everyone | V conocerían=know:conocer+CONDITIONAL | O su=his aptitud=aptitude para=for la=DEFINITE música=music .
      also: S V O L2 X2 V2 M2
    on-the-verge.1:
      say: S la=DEFINITE empresa=company | V estaba=be:estar+IMPERFECT | C al=on:a+DEFINITE borde=verge@on-the-verge-with(al_borde_de) de=of la=DEFINITE quiebra=collapse-noun | L2 cuando=when-link | S2 una=INDEFINITE filántropa=philanthropist+FEMININE | V2 pagó=pay+PAST | O2 sus=its deudas=debt+PLURAL .
      also: L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
      not: estaba al borde de > era al borde de @be-for-state(estar) / estaba al borde a / estaba al borde @fixed-expression(al_borde_de)
    on-the-verge.2:
      say: S estos=this ríos=river+PLURAL | V rebosaban=teem+IMPERFECT | T antaño=formerly | O de=with:de peces=fish:el_pez+PLURAL | S2 que=RELATIVE | T2 hoy=today>now | V2 están=be:estar | C2 al=on:a+DEFINITE borde=verge@on-the-verge-with(al_borde_de) de=of la=DEFINITE extinción=extinction .
      clauses: 2=in-O
      also: (T S V / S (T V)) O S2 ((T2 V2) C2 / V2 C2 T2)
    on-the-verge.3:
      say: V estaba=be:estar+IMPERFECT+i | C a_punto=about-to>verge@on-the-verge-with(a_punto_de) | Vb de=LINKER reprender=rebuke+INFINITIVE | O a=OBJECT mi=my ayudante=assistant | L2 cuando=when-link | V2 noté=notice+PAST+i | O2 mi=my propio=own error=mistake .
      also: L2 V2 O2 , V C Vb O / L2 V C Vb O , V2 O2
      not: de reprender > de reprendiendo / de reprendí @verb-form-after(a_punto_de,INFINITIVE) / reprender @word-needed(de)
    on-the-verge.4:
      say: T tras=after:tras años=year+PLURAL de=of conjeturas=conjecture+PLURAL , | S los=DEFINITE científicos=scientist+PLURAL | V están=be:estar | C a_punto=about-to>verge@on-the-verge-with(a_punto_de) | Vb de=LINKER desentrañar=unravel+INFINITIVE | O el=DEFINITE misterio=mystery .
      also: S V C Vb O T / S , T , V C Vb O
      not: están a_punto de > son a_punto de @be-for-state(estar) / están a_punto a / están en_punto de @fixed-expression(a_punto_de)
    on-the-verge.5:
      say: V estaba=be:estar+IMPERFECT+she | C tan=so-degree eufórica=elated+FEMININE | M por=by la=DEFINITE noticia=news | L2 que=that-clause | V2 estaba=be:estar+IMPERFECT+she | C2 al=on:a+DEFINITE borde=verge@on-the-verge-with(al_borde_de) de=of las=DEFINITE lágrimas=tear+PLURAL .
      also: C V M L2 V2 C2 / M V C L2 V2 C2
    story.1:
      say: S Tom=tom | V estaba=be:estar+IMPERFECT | C a_punto=about-to>verge | Vb de=LINKER dormirse=fall-asleep+INFINITIVE | L2 cuando=when-link | S2 su=his perro=dog | V2 comenzó=begin+PAST | V2b a=LINKER ladrar=bark+INFINITIVE | M2 como_loco=hysterically:como_loco .
    story.2:
      say: C2 incapaz=unable | V2 de=LINKER calmar=calm-verb+INFINITIVE | O2 al=OBJECT+DEFINITE animal=animal , | O lo=it | V siguió=follow+PAST+he | M a_regañadientes=reluctantly | P hasta=to:hasta el=DEFINITE restaurante=restaurant .
    story.3:
      say: P en=in la=DEFINITE cocina=kitchen , | S un=INDEFINITE paño=towel:el_paño chamuscado=singe+PARTICIPLE sobre=on:sobre el=DEFINITE fogón=stove caliente=hot | V estaba=be:estar+IMPERFECT | C a_punto=about-to | Vb de=LINKER arder=catch-fire:arder+INFINITIVE .
    story.4:
      say: L2 de=if:de | X2 no=not | V2 haber=PERFECT+INFINITIVE sido=be+PARTICIPLE | M2 por=for:por su=his heroico=heroic perro=dog , | S Tom=tom | O lo=it>everything | V habría=PERFECT+CONDITIONAL perdido=lose+PARTICIPLE | Ob todo=everything .
    story.5:
      say: S el=DEFINITE héroe=hero-brave , | L sin_embargo=however , | V había=PAST_PERFECT ignorado=ignore+PARTICIPLE | O el=DEFINITE fogón=stove | L2 y=and | V2 contemplaba=gaze+IMPERFECT | M2 con_anhelo=wistfully | O2 el=DEFINITE refrigerador=refrigerator .
      clauses: 2=main
  questions:
    - ¿Qué estaba a punto de arder? | Un paño. | Una cortina. | Un menú.
    - ¿Qué le interesaba en realidad al perro? | El refrigerador. | El humo. | Un gato que había fuera.

economy:
  title: Economía de palabras
  patterns:
    leaving-out-repeats:
      name: Omitir lo que se repite
      shape: S V O , y S , O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Remitir a lo dicho en su orden
      shape:
        - el primero … , y el segundo …
        - S V O , respectivamente
      notes: former-latter-with(el_primero,el_segundo) respectively-with(respectivamente)
      forms:
        - el acero → este último
        - la crítica → esta última
  sentences:
    leaving-out-repeats.1:
      say: S algunos=some>some+people | V encuentran=find | O la=DEFINITE felicidad=happiness | P en=in la=DEFINITE espontaneidad=spontaneity , | L2 y=and | S2 otros=other@repeat-left-out , | P2 en=in una=INDEFINITE rutina=routine cuidadosamente=carefully:cuidadosamente planeada=plan-verb+PARTICIPLE+FEMININE .
      clauses: 2=main
      also:
        - S V P O , L2 S2 , P2 / S V O P2 , L2 S2 , P
        - algunos encuentran la felicidad en la espontaneidad, y otros, en una rutina planeada cuidadosamente.
    leaving-out-repeats.2:
      say: S mi=my hermana_menor=younger-sister | V tiene=have | O facilidad=knack | M para=for la=DEFINITE ciencia=science , | L2 y=and | S2 yo=i@repeat-left-out , | M2@manner-after-subject para=for la=DEFINITE cocina=cooking .
      clauses: 2=main
      not: yo > mí / me @subject-case(SUBJECT) / yo hago @repeat-left-out
    leaving-out-repeats.3:
      say: S el=DEFINITE primer=first crítico=critic | V calificó=call-name:calificar+PAST | O la=DEFINITE novela=novel | C de=as:de lírica=lyrical+FEMININE ; | S2 el=DEFINITE segundo=second@repeat-left-out , | C2 de=as:de sentimental=sentimental , | L3 y=and | S3 el=DEFINITE tercero=third , | C3 de=as:de tediosa=tedious+FEMININE .
      clauses: 2=main 3=main
      also: S V C O ; S2 , C2 , L3 S3 , C3
      not: tercero > tercer @word-for-this-sense(tercero,tercer) / tercero uno @word-not-needed(uno) / tercera @adjective-agrees
    leaving-out-repeats.4:
      say: V asignamos=allot+PAST+we | O dos=two horas=hour+PLURAL | R a=to la=DEFINITE presentación=presentation | L2 y=and | O2@object-before-receiver solo=only@repeat-left-out diez=ten minutos=minute+PLURAL | R2 a=to las=DEFINITE preguntas=question+PLURAL .
      clauses: 2=main
      also: (V (O R) / R V O) L2 (O2 R2) / V O2 R2 L2 O R
    leaving-out-repeats.5:
      say: V podría=can+CONDITIONAL+she | Vb haber=PERFECT fingido=feign+PARTICIPLE | O una=INDEFINITE enfermedad=illness | L2 para=so-that | V2 evitar=avoid+INFINITIVE | O2 la=DEFINITE reunión=meeting , | L3 pero=but | V3 prefirió=prefer+PAST+she>choose+she | X4 no=not | V4 hacerlo=do+INFINITIVE+it@stand-in-word(hacerlo) .
      clauses: 3=main 4=O3
      also: L2 V2 O2 V Vb O , L3 V3 X4 V4
      not: no hacerlo > no a / no hacer @stand-in-word(hacerlo) / no lo hacer @pronoun-attached-after-verb
    former-and-latter.1:
      say: "V tengo=have+i | O un=INDEFINITE gato=cat y=and un=INDEFINITE perro=dog : | S2 el=DEFINITE primero=former-first@former-latter-with(el_primero,el_segundo) , | C2 perezoso=lazy , | L3 y=and | S3 el=DEFINITE segundo=second>latter , | C3 enérgico=energetic ."
      clauses: 2=main 3=main
      also: "tengo un perro y un gato: el primero, enérgico, y el segundo, perezoso."
      not: primero > primer @word-for-this-sense(primero,primer) / primera @word-agrees-with(primero,gato) / primero uno @word-not-needed(uno)
    former-and-latter.2:
      say: S el=DEFINITE edificio=building principal=main y=and el=DEFINITE anexo=annex | V tienen=have | O veinte=twenty y=and doce=twelve habitaciones=room+PLURAL , | M respectivamente=respectively@respectively-with(respectivamente) .
      also:
        - S V , M , O / S , M , V O
        - el anexo y el edificio principal tienen doce y veinte habitaciones, respectivamente.
      not: respectivamente > respectivo / respecto / respetuosamente @respectively-with(respectivamente)
    former-and-latter.3:
      say: L2 si=if | V2 debo=must:deber+i | V2b elegir=choose+INFINITIVE | O2 entre=between la=DEFINITE adulación=flattery y=and la=DEFINITE crítica=criticism sincera=candid+FEMININE , | V prefiero=prefer+i | O esta=this última=latter+FEMININE@former-latter-with(la_primera,esta_última) .
      also:
        - V O L2 V2 V2b O2
        - si debo elegir entre la adulación y la sincera crítica, prefiero esta última.
        - si debo elegir entre adulación y crítica sincera, prefiero esta última.
        - si debo elegir entre adulación y crítica sincera, prefiero la última.
      not: esta última > este último / esta último @word-agrees-with(última,crítica) / última esta @word-before-word(esta,última)
    former-and-latter.4:
      say: S su=their hijo=son y=and su=their hija=daughter | V estudian=study | O zoología=zoology y=and antropología=anthropology , | M respectivamente=respectively@respectively-with(respectivamente) .
      also:
        - S V , M , O / S , M , V O
        - su hija y su hijo estudian antropología y zoología, respectivamente.
    former-and-latter.5:
      say: V consideramos=consider+PAST+we | O tanto=both:tanto la=DEFINITE madera=wood como=as>and el=DEFINITE acero=steel , | L2 pero=but | S2 solo=only este=this último=latter@former-latter-with(la_primera,este_último) | V2 era=be+IMPERFECT | C2 [ lo=DEFINITE ] suficientemente=sufficiently duradero=durable .
      clauses: 2=main
    story.1:
      say: "S Tom=tom y=and Omar=omar | V participaron=take-part+PAST | P en=in el=DEFINITE concurso=contest de=of sopas=soup+PLURAL : | S2 el=DEFINITE primero=former-first , | M2@manner-after-subject muy=very seguro_de_sí=confidently:seguro_de_sí , | L3 y=and | S3 el=DEFINITE segundo=second>latter , | M3@manner-after-subject por_error=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V llevó=bring:llevar+PAST | O una=INDEFINITE formidable=formidable colección=collection de=of especias=spice+PLURAL raras=rare+FEMININE+PLURAL , | L2 y=and | S2 Omar=omar , | O2 una=INDEFINITE sola=sole:solo+FEMININE cebolla=onion .
      clauses: 2=main
    story.3:
      say: M para=for>to asombro=amazement de=of todos=everyone , | S el=DEFINITE cocinero=cook-noun y=and el=DEFINITE profesor=teacher | V quedaron=finish-rank+PAST | C segundo=second y=and primero=first , | Mb respectivamente=respectively .
    story.4:
      say: S Omar=omar | V descubrió=discover+PAST , | C horrorizado=aghast , | L2 que=that-clause | V2 había=PAST_PERFECT+he llevado=carry+PARTICIPLE | R2 a=to los=DEFINITE jueces=judge-contest+PLURAL | O2 la=DEFINITE olla=pot de_repuesto=spare de=of Tom=tom .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V se=REFLEXIVE mostró=show+PAST>be | C magnánimo=magnanimous | L2 al=when-link:a | V2 perder=lose-game+INFINITIVE | M2 contra=against sí_mismo=self:sí_mismo , | L3 así_que=so | S3 él=he | V3 se=REFLEXIVE quedó=keep:quedarse+PAST | O3 con=with la=DEFINITE medalla=medal , | L4 y=and | S4 Omar=omar , | O4 con=with las=DEFINITE flores=flower+PLURAL .
      clauses: 3=main 4=main
  questions:
    - ¿Por qué ganó Omar? | Sirvió por error la sopa de Tom. | Usó especias raras. | A los jueces les encantaba la cebolla.
    - ¿Con qué se quedó Omar? | Con las flores. | Con la medalla. | Con la olla.

the-last-word:
  title: La última palabra
  patterns:
    conceding-then-returning:
      name: Conceder algo y volver a la idea propia
      shape:
        - es cierto que S V , pero S V
        - S será C , pero V
      notes: concede-return-with(es_cierto_que,pero) contrast-with(pero)
      forms: es un ermitaño → será un ermitaño, pero…
    all-the-more:
      name: Dar una razón que refuerza lo dicho
      shape:
        - S V aún más C porque S V
        - S V tanto más C cuanto que S V
      notes: all-the-more-with(aún_más) fixed-pair(tanto_más,cuanto_que) literary-form(tanto_más_…_cuanto_que)
  sentences:
    conceding-then-returning.1:
      say: V es=be>admittedly | C cierto=true>admittedly@concede-return-with(es_cierto_que,pero) | L2 que=that-clause | S2 el=DEFINITE método=method | V2 está=be:estar | C2 anticuado=outmoded , | L3 pero=but | V3 sigue=continue+it>still+it | V3b funcionando=work-function+GERUND | M3 mejor=well:mejor+COMPARATIVE que=than cualquier=any otro=other .
      clauses: 2=S 3=main
      also: (V C) L2 (S2 V2-C2) , L3 V3 V3b M3
      not: pero > sino @word-for-this-sense(pero,sino) / a_pesar / más @concede-return-with(es_cierto_que,pero)
    conceding-then-returning.2:
      say: L2 si_bien=although:si_bien@although-with(si_bien) | V2 es=be | C2 cierto=true | L3 que=that-clause | S3 muchas=many+FEMININE tareas=task+PLURAL | V3 pueden=can | V3b automatizarse=automate+INFINITIVE+PASSIVE , | S el=DEFINITE criterio=judgment humano=human | V sigue=continue>remain | Vb siendo=be+GERUND>remain | C primordial=paramount .
      clauses: 3=S2
      also:
        - L2 V2 C2 L3 V3 V3b S3 , S V Vb C / S V Vb C , L2 V2 C2 L3 (S3 V3-V3b)
        - si bien muchas tareas pueden automatizarse, el criterio humano sigue siendo primordial.
        - es cierto que muchas tareas pueden automatizarse, si bien el criterio humano sigue siendo primordial.
      not: es cierto > sea cierto / ser cierto @verb-form-after(si_bien,INDICATIVE) / está cierto @be-for-identity(ser)
    conceding-then-returning.3:
      say: V será=be+PRESUMPTIVE+he>may+be+he@concede-return-with(será,pero) | C un=INDEFINITE ermitaño=recluse , | L2 pero=but | T2 nunca=never | V2 se=REFLEXIVE ha=PERFECT+he negado=refuse+PARTICIPLE | V2b a=LINKER ayudar=help+INFINITIVE | O2 a=OBJECT un=INDEFINITE vecino=neighbor .
      clauses: 2=main
    conceding-then-returning.4:
      say: V reconozco=concede+i@concede-return-with(reconozco_que,pero) | L2 que=that-clause | V2 estabas=be:estar+IMPERFECT+you | C2 cansado=tired , | L3 pero=but | S3 eso=that | X3 no=not | V3 justifica=excuse-verb | O3 tus=your comentarios=remark+PLURAL despectivos=disparaging+PLURAL .
      clauses: 2=O 3=main
      also: reconozco que estabas cansado, pero eso no justifica tus despectivos comentarios.
      not: que estabas > de que estabas @word-not-needed(de) / que eras @be-for-state(estar) / que estar @form-needed(INDICATIVE)
    conceding-then-returning.5:
      say: X por_supuesto=of-course@concede-return-with(por_supuesto,pero) [ que=LINKER ] | V teníamos=have+IMPERFECT+we | O nuestros=our reparos=qualm+PLURAL , | L2 pero=but | S2 lo_cierto=fact:lo_cierto | V2 es=be>remain | L3 que=that-clause | S3 el=DEFINITE plan=plan | V3 funcionó=work-function+PAST>succeed .
      clauses: 2=main 3=C2
      also: X V O , L2 S2 V2 L3 V3 S3
    all-the-more.1:
      say: S su=her éxito=success | V es=be | C tanto_más=all-the-more@all-the-more-with(tanto_más_…_cuanto_que) notable=remarkable | L2 cuanto_que=because:cuanto_que | X2 no=not | V2 tenía=have+IMPERFECT+she | O2 a=OBJECT nadie=nobody | O3 a=OBJECT quien=RELATIVE | V3@verb-after-opener emular=emulate+INFINITIVE .
      clauses: 3=in-O2
      also:
        - su éxito es tanto más notable cuanto que no tenía a quien emular.
        - su éxito es tanto más notable cuanto que no tenía nadie a quien emular.
      not: tanto_más > tan_más / todo_más / muy @fixed-pair(tanto_más,cuanto_que)
    all-the-more.2:
      say: S el=DEFINITE silencio=silence | V era=be+IMPERFECT | C aún=even:aún>all-the-more@all-the-more-with(aún_más) más=more inquietante=unnerving | L2 porque=because | S2 la=DEFINITE casa=house | V2 estaba=be:estar+IMPERFECT | C2 llena=full+FEMININE de=of niños=child+PLURAL .
      also:
        - L2 S2 V2 C2 , S V C
        - el silencio era más inquietante aún porque la casa estaba llena de niños.
      not: aún más > muy más / todo más / tan más @all-the-more-with(aún_más)
    all-the-more.3:
      say: V valoro=value-verb+i | M aún_más=all-the-more:aún_más@all-the-more-with(aún_más) | O su=your:su visita=visit-noun | L2 porque=because | S2 [ usted=you:usted+POLITE ] | V2 está=be:estar | C2 muy=very>so-degree ocupada=busy+FEMININE .
      also: V (M O) L2 (S2 V2) C2 / L2 S2 V2 C2 , V (M O)
    all-the-more.4:
      say: S el=DEFINITE error=mistake | V es=be | C tanto_más=all-the-more@all-the-more-with(tanto_más_…_cuanto_que) irónico=ironic | L2 cuanto_que=because:cuanto_que | V2 aparece=appear+it | P2 en=in un=INDEFINITE libro=book sobre=about la=DEFINITE exactitud=accuracy .
      not: cuanto_que > como / cuánto / tanto_que @fixed-pair(tanto_más,cuanto_que)
    all-the-more.5:
      say: V necesitamos=need+we | M aún_más=all-the-more:aún_más@all-the-more-with(aún_más) | O esta=this biblioteca=library | L2 porque=because | X2 no=not>none | V2 hay=exist | O2 otra=other | P2 en=in los=DEFINITE alrededores=vicinity .
      also: V (M O) L2 (P2 X2-V2-O2) / L2 (P2 X2-V2-O2) , V (M O)
    story.1:
      say: T2 diez=ten años=year+PLURAL | L2@linker-before-verb después=after de=of | V2 llegar=arrive+INFINITIVE | P2 a=to la=DEFINITE ciudad=town , | S Mia=mia | V invitó=invite+PAST | Vb a=to cenar=dine+INFINITIVE>dinner | O a=OBJECT todos=all sus=her amigos=friend+PLURAL .
    story.2:
      say: V es=be>admittedly | C cierto=true>admittedly | L2 que=that-clause | T2 a_menudo=often | O2 los=you-plural | V2 he=PERFECT+i hecho=make+CAUSATIVE | V2b esperar=wait+INFINITIVE , | L3 pero=but | T3 esta=this noche=night>tonight | V3 he=PERFECT+i sido=be+PARTICIPLE | C3 la=DEFINITE primera=first+FEMININE | V4 en=LINKER llegar=arrive+INFINITIVE .
      clauses: 2=S 3=main 4=in-C3
    story.3:
      say: S su=your:su amistad=friendship | V es=be | C aún_más=all-the-more:aún_más valiosa=precious+FEMININE | L2 porque=because | V2 llegué=arrive+PAST+i>come+i | P2 aquí=here | C2 siendo=be+GERUND>as una=INDEFINITE desconocida=stranger+FEMININE .
    story.4:
      say: M por=by acuerdo=agreement tácito=tacit , | S nadie=nobody | V mencionó=mention+PAST | L2 que=that-clause | S2 Leo=leo | R2 le=she>her | V2 había=PAST_PERFECT adelantado=set-clock:adelantar+ahead+PARTICIPLE | O2 el=DEFINITE reloj=watch-noun | M2 una=INDEFINITE hora=hour .
      clauses: 2=O
    story.5:
      say: V puede=may | L2 que=that-clause | X2 no=not | T2 siempre=always | V2 sea=be+SUBJUNCTIVE | S2 usted=you:usted+POLITE | C2 puntual=punctual , | X2b@aside-after-phrase querida=dear+FEMININE Mia=mia , | L3 pero=but | T3 siempre=always | V3 ha=PERFECT valido_la_pena=worth:valer_la_pena+PARTICIPLE | V4 esperarla=wait+INFINITIVE+you>wait-noun+you .
      clauses: 2=S 3=main 4=S3
  questions:
    - ¿Qué celebraba Mia? | Sus diez años en la ciudad. | Su cumpleaños. | Su nuevo estudio.
    - ¿Por qué fue la primera en llegar? | Leo le había cambiado la hora del reloj. | Había tomado un taxi. | Los demás se habían perdido.
