emphasis:
  title: El énfasis
  patterns:
    singling-out:
      name: Destacar a una persona o una cosa
      shape:
        - fue C quien V O
        - es C lo que V O
        - fue P donde V
      notes: single-out-with(fue_…_quien) tense-matches-time
      forms:
        - Nina → fue Nina quien
        - la sencillez → es la sencillez lo que
        - en Tokio → fue en Tokio donde
    leading-up:
      name: Preparar el terreno para lo principal
      shape: lo que V es C
      notes: lead-up-with(lo_que) opener-first(lo_que)
      forms:
        - necesito → lo que necesito es
        - quiero → lo único que quiero es
  sentences:
    singling-out.1:
      say: V@verb-before-object fue=be+PAST@single-out-with(fue_…_quien) | C Nina=nina | S2 quien=RELATIVE | V2 encontró=find+PAST | O2 el=DEFINITE fósil=fossil | P2 cerca=near del=of+DEFINITE puente=bridge viejo=old .
      clauses: 2=S
      also:
        - (V C) S2 V2 (O2 P2) / S2 V2 O2 P2 V C
        - fue Nina quien encontró el fósil cerca del viejo puente.
        - Nina fue quien encontró el fósil cerca del viejo puente.
        - quien encontró el fósil cerca del viejo puente fue Nina.
      not: quien > quién @word-for-this-sense(quien,quién) / cual / cuya @single-out-with(fue_…_quien)
    singling-out.2:
      say: V es=be@single-out-with(es_…_lo_que) | C la=DEFINITE sencillez=simplicity de=of este=this diseño=design | S2 lo_que=RELATIVE | O2 lo=it | V2 hace=make | C2 tan=so-degree hermoso=beautiful .
      clauses: 2=S
      also: C V S2 O2 V2 C2 / S2 O2 V2 C2 V C
      not: lo_que > quien / qué / cual @single-out-with(es_…_lo_que)
    singling-out.3:
      say: V fue=be+PAST@single-out-with(fue_…_quien) | C usted=you:usted+POLITE | S2 quien=RELATIVE | O2 me=i | V2 tranquilizó=reassure+PAST | L3 cuando=when-link | V3 quise=want+PAST+i | V3b cerrar=close+INFINITIVE | O3 el=DEFINITE estudio=studio .
      clauses: 2=S 3=under-2
      also: C V S2 O2 V2 L3 V3 V3b O3 / S2 O2 V2 L3 V3 V3b O3 V C / L3 V3 V3b O3 , ((V C) S2 O2 V2 / S2 O2 V2 V C)
    singling-out.4:
      say: V@verb-before-clause fue=be+PAST@single-out-with(fue_…_donde) | P en=in Tokio=tokyo | P2@opener-first(donde) donde=where-link | V2 colaboramos=collaborate+PAST+we | T2 por_primera_vez=first-time | M2 en=on un=INDEFINITE gran=large proyecto=project .
      clauses: 2=S
      also: (V P) P2 (V2 (T2 M2) / T2 V2 M2) / P2 V2 (T2 M2) V P
      not: fue en > estuvo en / fuimos en @single-out-with(fue_…_donde) / ello fue en @word-not-needed(ello)
    singling-out.5:
      say: V es=be@single-out-with(es_…_lo_que) | C su=his sarcasmo=sarcasm , | Cb@aside-after-phrase [ y=and ] no=not sus=his críticas=criticism+PLURAL , | S2 lo_que=RELATIVE | V2 ofende=offend | O2 a=OBJECT sus=his colegas=colleague+PLURAL .
      clauses: 2=S
      also: (V C) S2 V2 O2 , Cb / C , Cb , V S2 V2 O2 / S2 V2 O2 V C , Cb
    leading-up.1:
      say: O2@opener-first(lo_que) lo=DEFINITE que=RELATIVE>what@lead-up-with(lo_que) | V2@verb-after-opener necesito=need+i | V es=be | C una=INDEFINITE habitación=room amplia=spacious+FEMININE con=with buena=good+FEMININE ventilación=ventilation .
      clauses: 2=S
      also:
        - C V O2 V2
        - lo que necesito es una amplia habitación con buena ventilación.
        - V C O2 V2
        - una amplia habitación con buena ventilación es lo que necesito.
      not: lo que > qué / que / lo cual @lead-up-with(lo_que)
    leading-up.2:
      say: O2@opener-first(lo_que) lo=DEFINITE que=RELATIVE>what@lead-up-with(lo_que) | M2 más=most | V2@verb-after-focus admiramos=admire+we | M2b de=about:de Nina=nina | V es=be | C su=her resiliencia=resilience en=in tiempos=times-period difíciles=difficult+PLURAL .
      clauses: 2=S
      also: O2 (M2 V2) M2b V C / C V O2 (M2 V2) M2b / M2b , O2 M2 V2 V C
    leading-up.3:
      say: S2@opener-first(lo_que) lo=DEFINITE que=RELATIVE>what@lead-up-with(lo_que) | V2@verb-after-subject preocupa=worry-someone | E2 a=to los=DEFINITE investigadores=researcher+PLURAL | V es=be | C la=DEFINITE pérdida=loss de=of biodiversidad=biodiversity en=in nuestros=our ríos=river+PLURAL .
      clauses: 2=S
      also: (C V) S2 V2 E2
      not: lo que > qué / lo cual / lo quien @lead-up-with(lo_que)
    leading-up.4:
      say: S lo=DEFINITE único=only-adj>all@lead-up-with(lo_único_que) | O2 que=RELATIVE | V2@verb-after-opener quiero=want+i | T2 después=after de=of una=INDEFINITE reunión=meeting tediosa=tedious+FEMININE | V es=be | C un=INDEFINITE paseo=walk-noun refrescante=refreshing .
      clauses: 2=in-S
      also:
        - C V S O2 V2 T2 / T2 , (S O2 V2 V C / C V S O2 V2) / S O2 V2 V C T2
        - lo único que quiero después de una tediosa reunión es un paseo refrescante.
        - lo único que quiero después de una tediosa reunión es un refrescante paseo.
        - lo único que quiero después de una reunión tediosa es un refrescante paseo.
        - después de una tediosa reunión, lo único que quiero es un paseo refrescante.
        - después de una tediosa reunión, lo único que quiero es un refrescante paseo.
        - después de una reunión tediosa, lo único que quiero es un refrescante paseo.
    leading-up.5:
      say: S lo=DEFINITE primero=first-adv@lead-up-with(lo_primero_que) | O2 que=RELATIVE | V2@verb-after-opener debe=should+you | V2b hacer=do+INFINITIVE | V es=be | V3 desenchufar=unplug+INFINITIVE | O3 todos=all>every los=DEFINITE electrodomésticos=appliance+PLURAL de=of la=DEFINITE cocina=kitchen .
      clauses: 2=in-S 3=C
      also:
        - V3 O3 V S O2 V2 V2b
        - lo que debe hacer primero es desenchufar todos los electrodomésticos de la cocina.
        - lo que primero debe hacer es desenchufar todos los electrodomésticos de la cocina.
      not: es desenchufar > es desenchufando @form-needed(INFINITIVE) / es a desenchufar @word-not-needed(a) / está desenchufar @be-for-identity(ser)
    story.1:
      say: T cada=every mañana=morning , | S el=DEFINITE señor_Silva=mr-silva | V descubría=discover+IMPERFECT | L2 que=that-clause | S2 otro=other brote=seedling | V2 había=PAST_PERFECT desaparecido=disappear+PARTICIPLE | P2 de=from su=his huerto=garden:el_huerto .
      clauses: 2=O
    story.2:
      say: V estoy=be:estar+i | C seguro=certain | L2 de=LINKER que=that-clause | V2 es=be | C2 su=your:su perro=dog | S3 el_que=RELATIVE | V3 está=PROGRESSIVE | V3b destruyendo=destroy+GERUND | O3 mis=my verduras=vegetable+PLURAL .
      clauses: 2=O 3=S2
    story.3:
      say: S Tom=tom | V accedió=agree-consent+PAST | M a_regañadientes=reluctantly | Vb a=LINKER pasar=spend-time+INFINITIVE | O una=INDEFINITE noche=night fría=chilly+FEMININE | V2 vigilando=watch:vigilar+GERUND | O2 el=DEFINITE huerto=garden:el_huerto | M2 con=with él=he .
    story.4:
      say: O2@opener-first(lo_que) lo=DEFINITE que=RELATIVE>what | V2@verb-after-opener vieron=see+PAST+they | T2 a=at:a medianoche=midnight | V fue=be+PAST | C un=INDEFINITE ejército=army de=of caracoles=snail+PLURAL | S3 que=RELATIVE | V3 marchaba=march-verb+IMPERFECT | P3 hacia=toward las=DEFINITE lechugas=lettuce+PLURAL .
      clauses: 2=S 3=in-C
    story.5:
      say: T al=at:a+DEFINITE día=day siguiente=next:siguiente , | S el=DEFINITE perro=dog | V recibió=receive+PAST | O una=INDEFINITE disculpa=apology formal=formal y=and un=INDEFINITE hueso=bone enorme=enormous .
  questions:
    - ¿Qué estaba destruyendo las verduras? | Los caracoles. | Las palomas. | El perro de Tom.
    - ¿Qué recibió el perro, además de una disculpa? | Un hueso. | Una pelota. | Una manta.

whatever-happens:
  title: Pase lo que pase
  patterns:
    no-matter-how:
      name: Decir que el grado no cambia nada
      shape:
        - por muy C que V S , V
        - por mucho que V , S V
      notes: no-matter-with(por_muy_…_que) form-needed(SUBJUNCTIVE)
      forms:
        - cansada → por muy cansada que esté
        - halagar → por mucho que halagues
    covering-every-case:
      name: Abarcar todos los casos posibles
      shape:
        - V lo que V , S V
        - S V , V o no
      notes: no-matter-with(pase_lo_que_pase) whether-or-not-with(o_no) form-needed(SUBJUNCTIVE)
      forms:
        - pasar → pase lo que pase
        - ir → vaya donde vaya
        - gustar → nos guste o no
  sentences:
    no-matter-how.1:
      say: C2@opener-first(por_muy) por=no-matter:por@no-matter-with(por_muy_…_que) [ muy=very ] cansada=tired+FEMININE que=LINKER | V2 esté=be:estar+SUBJUNCTIVE , | S Sara=sara | T siempre=always | V es=be | C considerada=tactful+FEMININE | M con=with sus=her pacientes=patient+PLURAL .
      also: (C2 V2 , S / C2 V2 S , / S , C2 V2 ,) (T V) C M / S (T V) C M , C2 V2 / C2 S V2 , T V C M
      not: esté > está / estará / estar @form-needed(SUBJUNCTIVE)
    no-matter-how.2:
      say: L2 por=no-matter:por@no-matter-with(por_mucho_que) mucho=much que=LINKER | O2 me=i | V2 halagues=flatter+SUBJUNCTIVE+you , | X no=not | R te=you | V prestaré=lend+FUTURE+i | O mi=my coche=car .
      also: X R V O L2 O2 V2
      not: por mucho > por muy @word-for-this-sense(mucho,muy) / para mucho / cómo mucho @no-matter-with(por_mucho_que)
    no-matter-how.3:
      say: L2 por=no-matter:por@no-matter-with(por_más_que) más=more>often que=LINKER | V2 limpiemos=clean-verb+SUBJUNCTIVE+we | O2 el=DEFINITE balcón=balcony , | S las=DEFINITE palomas=pigeon+PLURAL | T siempre=always | V vuelven=return .
      also: L2 V2 O2 , (S (T V) / T V S) / (S (T V) / T V S) , L2 V2 O2
    no-matter-how.4:
      say: S un=INDEFINITE periodista=journalist | V debe=must:deber | Vb comprobar=check+INFINITIVE | O cada=every rumor=rumor , | C2@opener-first(por_muy) por=no-matter:por@no-matter-with(por_muy_…_que) [ muy=very ] verosímil=plausible que=LINKER | V2 suene=sound-verb+SUBJUNCTIVE .
      also: C2 V2 , S V Vb O
      not: suene > suena / sonará / sonar @form-needed(SUBJUNCTIVE)
    no-matter-how.5:
      say: C2@opener-first(por_muy) por=no-matter:por@no-matter-with(por_muy_…_que) [ muy=very ] abrumadora=daunting+FEMININE que=LINKER | V2 parezca=seem+SUBJUNCTIVE | S2 la=DEFINITE tarea=task , | S estas=this mujeres=woman+PLURAL | O la=it | V terminarán=finish+FUTURE .
      also:
        - C2 S2 V2 , S O V / S O V , C2 V2 S2
        - estas mujeres terminarán la tarea, por muy abrumadora que parezca.
        - por muy abrumadora que parezca, estas mujeres terminarán la tarea.
    covering-every-case.1:
      say: V2 pase=happen+SUBJUNCTIVE@no-matter-with(pase_lo_que_pase) | S3@opener-first(lo_que) lo_que=RELATIVE>whatever | V3 pase=happen+SUBJUNCTIVE | P3 en=at el=DEFINITE trabajo=work-noun , | T siempre=always | V puedes=can+you | Vb confiar=confide+INFINITIVE | O@object-after-verb en=in mí=i .
      clauses: 3=S2
      also:
        - V2 S3 V3 P3 , (V (T Vb) O / V Vb O T) / (T V Vb / V Vb T) O , V2 S3 V3 P3
        - P3 , V2 S3 V3 , T V Vb O
      not: pase lo_que pase > pasa lo_que pasa / pase lo_que pasa / pasará lo_que pase @form-needed(SUBJUNCTIVE)
    covering-every-case.2:
      say: S2@opener-first(quienquiera_que) quienquiera=whoever@no-matter-with(quienquiera_que) que=LINKER | V2 diseñara=design-verb+PAST+SUBJUNCTIVE | O2 este=this ingenioso=ingenious mecanismo=mechanism | V sabía=know+IMPERFECT | O mucho=much | M de=about:de relojes=clock+PLURAL .
      clauses: 2=S
      also:
        - V O M S2 V2 O2
        - quienquiera que diseñara este mecanismo ingenioso sabía mucho de relojes.
    covering-every-case.3:
      say: V tenemos=must+we que=must+PART | Vb pagar=pay+INFINITIVE | O la=DEFINITE factura=invoice , | E2 nos=we | V2 guste=like+SUBJUNCTIVE | X2@whether-or-not-with(o_no) o=or>whether+or no=not | S2 el=DEFINITE resultado=result .
      also: E2 V2 (X2 S2) , V Vb O / V Vb O , E2 V2 S2 X2
      not: guste > gusta / gustará @form-needed(SUBJUNCTIVE) / gustemos @liked-thing-is-subject(gustar)
    covering-every-case.4:
      say: V2 vaya=go+SUBJUNCTIVE@no-matter-with(vaya_donde_vaya) | P3@opener-first(donde) donde=where-link>wherever | V3 vaya=go+SUBJUNCTIVE , | S Mia=mia | V lleva=take:llevar | O un=INDEFINITE cuaderno_de_dibujo=sketchbook y=and algunos=some>a-few lápices=pencil+PLURAL .
      clauses: 3=under-2
      also:
        - V2 P3 V3 S , V O / S , V2 P3 V3 , V O / S V O V2 P3 V3
        - vaya donde vaya, Mia lleva algunos lápices y un cuaderno de dibujo.
        - V2 S P3 V3 , V O
        - donde vaya, Mia lleva un cuaderno de dibujo y algunos lápices.
        - donde va, Mia lleva un cuaderno de dibujo y algunos lápices.
        - Mia lleva un cuaderno de dibujo y algunos lápices donde vaya.
        - Mia lleva algunos lápices y un cuaderno de dibujo vaya donde vaya.
      not: vaya donde vaya > va donde vaya / vaya donde va / ir donde vaya @form-needed(SUBJUNCTIVE)
    covering-every-case.5:
      say: V2 elija=choose+SUBJUNCTIVE+you@no-matter-with(elija_el_que_elija) | O2 el=DEFINITE itinerario=itinerary | O3 que=RELATIVE>whichever | V3@verb-after-opener elija=choose+SUBJUNCTIVE+you , | V pasará=spend-time+FUTURE+you | O dos=two noches=night+PLURAL | P en=on la=DEFINITE península=peninsula .
      clauses: 3=in-O2
      also: V (O P) , V2 O2 O3 V3 / V2 O2 O3 V3 , V P O
    story.1:
      say: S Omar=omar | R le=she>daughter | V prometió=promise+PAST | Rb a=to su=his hija=daughter | L2 que=that-clause | V2 tocaría=play-music+CONDITIONAL+he | O2 la=DEFINITE guitarra=guitar | P2 en=at su=her fiesta=party , | V3 pasara=happen+PAST+SUBJUNCTIVE | S4@opener-first(lo_que) lo_que=RELATIVE>whatever | V4 pasara=happen+PAST+SUBJUNCTIVE .
      clauses: 2=O 3=under-2 4=S3
    story.2:
      say: T ese=that día=day | X no=not | V logró=manage+PAST+he>can+he | Vb encontrar=find+INFINITIVE | O la=DEFINITE guitarra=guitar , | L2 por=no-matter:por más=more>hard-adv que=LINKER | O2 la=it>guitar | V2 buscó=search+PAST+he .
    story.3:
      say: V2 tengas=have+SUBJUNCTIVE+you | X2@whether-or-not-with(o_no) o=or>whether+or no=not | O2 un=INDEFINITE instrumento=instrument , | S diez=ten niños=child+PLURAL | V esperan=expect | O un=INDEFINITE concierto=concert .
    story.4:
      say: V repartió=hand-out+PAST+he | O ollas=pot+PLURAL y=and cucharas=spoon+PLURAL de_madera=wooden , | L2 y=and | S2 el=DEFINITE improvisado=spontaneous:improvisado concierto=concert | V2 fue=be+PAST | C2 un=INDEFINITE éxito=success rotundo=phenomenal:rotundo .
      clauses: 2=main
    story.5:
      say: V es=be | C lo=DEFINITE>thing mejor=good:mejor+SUPERLATIVE | S2 que=RELATIVE | V2 ha=PERFECT salido=exit+PARTICIPLE>come | T2 jamás=ever:jamás | P2 de=from>out tus=your ollas=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - ¿Cuál era el problema de Omar? | Había perdido la guitarra. | Se había lastimado la mano. | Había olvidado las canciones.
    - ¿Qué hicieron los niños con las ollas? | Hicieron música. | Prepararon sopa. | Construyeron una torre.

hindsight:
  title: En retrospectiva
  patterns:
    another-present:
      name: Imaginar cómo otro pasado cambiaría el presente
      shape: si S hubiera V , ahora S V
      notes: mixed-condition unreal-past-with(si_hubiera) unreal-result-with(sería)
      forms:
        - si hubiera terminado → hoy sería
        - si hubieras llevado → ahora tendrías
    deducing-the-past:
      name: Deducir lo que pasó
      shape:
        - S debe de haber Vb
        - S no puede haber Vb
        - puede que S haya V
      notes: past-deduction-with(debe_de_haber) possibility-with(puede_que) verb-form-after(haber,PARTICIPLE)
      forms:
        - se paró → debe de haberse parado
        - extravié → puede que haya extraviado
  sentences:
    another-present.1:
      say: L2 si=if | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+i cargado=charge-battery+PARTICIPLE | O2 el=DEFINITE teléfono=phone | T2 anoche=last-night , | T ahora=now | X no=not | V estaríamos=be:estar+CONDITIONAL+we@mixed-condition | C perdidos=lost+PLURAL .
      also:
        - L2 (V2 (O2 T2) / T2 V2 O2) , (T X V C / X V (T C))
        - (T X V C / X V (T C)) L2 (V2 (O2 T2) / T2 V2 O2)
      not: hubiera > habría / haya / habré @unreal-past-with(si_hubiera)
    another-present.2:
      say: L2 si=if | V2 hubieras=PAST_PERFECT+SUBJUNCTIVE+you llevado=wear+PARTICIPLE | O2 mejores=good:mejor+COMPARATIVE zapatos=shoe+PLURAL , | T ahora=now | X no=not | V tendrías=have+CONDITIONAL+you@mixed-condition | O ampollas=blister+PLURAL .
      also:
        - L2 V2 O2 , X V (T O) / (T X V O / X V (T O)) L2 V2 O2
        - si hubieras llevado zapatos mejores, ahora no tendrías ampollas.
        - si hubieras llevado zapatos mejores, no tendrías ampollas ahora.
        - ahora no tendrías ampollas si hubieras llevado zapatos mejores.
        - no tendrías ampollas ahora si hubieras llevado zapatos mejores.
      not: tendrías > tendrás / tengas / tuviste @mixed-condition
    another-present.3:
      say: T hoy=today | V sería=be+CONDITIONAL+he@mixed-condition | C carpintero=carpenter | L2 si=if | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+he terminado=finish+PARTICIPLE | O2 su=his aprendizaje=apprenticeship .
      also: V (T C) L2 V2 O2 / L2 V2 O2 , (T V C / V (T C))
      not: hubiera terminado > habría terminado / haya terminado @unreal-past-with(si_hubiera) / hubiera terminar @verb-form-after(haber,PARTICIPLE)
    another-present.4:
      say: L2 si=if | X2 no=not | V2 hubieran=PAST_PERFECT+SUBJUNCTIVE+they derrochado=squander+PARTICIPLE | O2 su=their herencia=inheritance , | T todavía=still | V tendrían=have+CONDITIONAL+they>own-verb+they@mixed-condition | O el=DEFINITE huerto=orchard .
      also: L2 X2 V2 O2 , V (T O) / (T V O / V (T O)) L2 X2 V2 O2
    another-present.5:
      say: ¿ S Sara=sara | V sería=be+CONDITIONAL@mixed-condition | C médica=doctor+FEMININE | T hoy=today | L2 si=if | S2 sus=her padres=parent | X2 no=not | V2 hubieran=PAST_PERFECT+SUBJUNCTIVE sacrificado=sacrifice-verb+PARTICIPLE | O2 tanto=so-degree:tanto+much ?
      also:
        - ((S V T) C / (S V) C T / V C (S T)) L2 S2 X2 V2 O2
        - L2 S2 X2 V2 O2 , ¿ ((S V T) C / (S V) C T)
    deducing-the-past.1:
      say: S alguien=someone | V debe=must-deduction@past-deduction-with(debe_de_haber) | Vb [ de=LINKER ] haberse=PERFECT+REFLEXIVE comido=eat+PARTICIPLE | O el=DEFINITE pastel=cake , | L2 porque=because | V2 hay=exist | O2 migas=crumb+PLURAL | P2 por_todas_partes=everywhere .
      also: S V Vb O , L2 P2 V2 O2
      not: comido > comer / comió / comiendo @verb-form-after(haber,PARTICIPLE)
    deducing-the-past.2:
      say: S tu=your pasaporte=passport | X no=not | V puede=can@past-deduction-with(no_puede_haber) | Vb haber=PERFECT caducado=expire+PARTICIPLE , | L2 porque=because | O2 lo=it | V2 renovaste=renew+PAST+you | T2 apenas=barely>only el=DEFINITE año=year pasado=last-previous .
      also:
        - (S X-V-Vb) , L2 (T2 O2-V2)
        - tu pasaporte no puede haber caducado, porque apenas lo renovaste el año pasado.
      not: haber caducado > ha caducado @one-verb-changes / caducado @word-needed(haber) / haber caducar @verb-form-after(haber,PARTICIPLE)
    deducing-the-past.3:
      say: V puede=may@past-deduction-with(puede_que_haya) | L2 que=that-clause | V2 haya=PERFECT+SUBJUNCTIVE+i extraviado=misplace+PARTICIPLE | O2 el=DEFINITE recibo=receipt | L3 mientras=while | V3 ordenaba=tidy-verb+IMPERFECT+i | O3 la=DEFINITE oficina=office .
      clauses: 2=S 3=under-2
      also:
        - L3 V3 O3 , V L2 V2 O2 / V L2 , L3 V3 O3 , V2 O2
        - habré extraviado el recibo mientras ordenaba la oficina.
      not: haya > he / haber / habré @verb-form-after(puede_que,SUBJUNCTIVE)
    deducing-the-past.4:
      say: S los=DEFINITE radiadores=radiator+PLURAL | V están=be:estar | C fríos=cold+PLURAL , | L2 así_que=so | S2 la=DEFINITE calefacción=heating | V2 debe=must-deduction@past-deduction-with(debe_de_haber) | V2b [ de=LINKER ] haberse=PERFECT+REFLEXIVE apagado=stop:apagarse+PARTICIPLE | T2 durante=during la=DEFINITE noche=night .
      clauses: 2=main
      also: S V C , L2 (S2 V2-V2b T2)
    deducing-the-past.5:
      say: S los=DEFINITE alpinistas=mountaineer+PLURAL | V podrían=may+CONDITIONAL@past-deduction-with(podrían_haber) | Vb haber=PERFECT dado_media_vuelta=turn-back+PARTICIPLE | M por=because-of:por la=DEFINITE dificultad=difficult:la_dificultad del=of+DEFINITE terreno=terrain .
      also: M , S V Vb / S , M , V Vb
    story.1:
      say: S Mia=mia | V encontró=find+PAST | O un=INDEFINITE ramo=bouquet de=of violetas=violet+PLURAL | P en=at la=DEFINITE puerta=door de=of su=her estudio=studio , | L2 pero=but | X2 no=not | V2 había=exist+IMPERFECT | O2 ninguna=none:ninguno nota=note .
      clauses: 2=main
    story.2:
      say: S algún=some admirador=admirer tímido=timid | V debe=must-deduction | Vb de=LINKER habértelas=PERFECT+you+they dejado=leave-behind+PARTICIPLE | L2 antes=before de=of | V2 salir_corriendo=run-away:salir_corriendo+INFINITIVE .
    story.3:
      say: L2 si=if | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+i llegado=arrive+PARTICIPLE>come | T2 a_tiempo=on-time | P2 al=to+DEFINITE trabajo=work-noun , | V sabría=know+CONDITIONAL+i | C3 quién=who | V3 es=be .
      clauses: 3=O
    story.4:
      say: V estuvieron=PROGRESSIVE+PAST+they | Vb especulando=speculate+GERUND | T todo=all el=DEFINITE día=day , | L2 hasta=until que=that-clause | S2 Omar=omar | V2 irrumpió=rush-in+PAST | V3 buscando=look-for+GERUND | O3 su=his regalo=gift para=for Sara=sara .
      clauses: 3=under-2
    story.5:
      say: ¡ V debo=must-deduction+i | Vb de=LINKER haber=PERFECT dejado=leave-behind+PARTICIPLE | P aquí=here | O las=DEFINITE flores=flower+PLURAL | L2 mientras=while | V2 me=REFLEXIVE ataba=tie+IMPERFECT+i | O2 el=DEFINITE cordón=shoelace del=of+DEFINITE zapato=shoe !
  questions:
    - ¿Para quién eran en realidad las flores? | Para Sara. | Para Mia. | Para Nina.
    - ¿Para qué debió de soltar Omar las flores? | Para atarse el cordón del zapato. | Para contestar el teléfono. | Para buscar las llaves.

saying-it-briefly:
  title: En pocas palabras
  patterns:
    act-after-act:
      name: Enlazar brevemente una acción con la siguiente
      shape:
        - tras V O , S V
        - al haber V , S V
        - una vez V S , S V
      notes: after-with(tras) reason-with(al_haber) verb-form-after(tras,INFINITIVE)
      forms:
        - examinó → tras examinar
        - crecí → al haber crecido
        - remodelamos la cocina → una vez remodelada la cocina
    accompanying-circumstance:
      name: Añadir lo que ocurre al mismo tiempo
      shape:
        - S V , V+ndo O
        - S V con …
      notes: accompanying-with(-ndo) shared-subject
      forms:
        - apretar → apretando
        - los dedos → con los dedos entumecidos
  sentences:
    act-after-act.1:
      say: L2 tras=after:tras@after-with(tras) | V2 escudriñar=scrutinize+INFINITIVE@shared-subject | O2 cada=every página=page del=of+DEFINITE contrato=contract , | S la=DEFINITE señora_Novak=ms-novak | T por_fin=finally | O lo=it | V firmó=sign+PAST .
      also: L2 V2 O2 , (S O V T / T S O V / T O V S) / S , L2 V2 O2 , (T O-V) / S (T O-V) L2 V2 O2
      not: escudriñar > escudriñando / escudriñó / escudriñado @verb-form-after(tras,INFINITIVE)
    act-after-act.2:
      say: L2 al=because:al@reason-with(al_haber) | V2 haber=PERFECT+INFINITIVE crecido=grow-up+PARTICIPLE | P2 en=in Canadá=canada , | V estoy=be:estar+i | C acostumbrada=accustomed+FEMININE | M a=to [ los=DEFINITE ] inviernos=winter+PLURAL largos=long+PLURAL y=and fríos=cold+PLURAL .
      also:
        - V C M , L2 V2 P2
        - al haber crecido en Canadá, estoy acostumbrada a los inviernos fríos y largos.
        - al haber crecido en Canadá, estoy acostumbrada a los largos y fríos inviernos.
        - al haber crecido en Canadá, estoy acostumbrada a los largos inviernos fríos.
        - estoy acostumbrada a los largos y fríos inviernos, al haber crecido en Canadá.
        - estoy acostumbrada a los inviernos fríos y largos, al haber crecido en Canadá.
      not: haber crecido > he crecido @verb-form-after(al,INFINITIVE) / haber crecer @verb-form-after(haber,PARTICIPLE) / haber crecida @word-never-changes(crecido)
    act-after-act.3:
      say: L2 una_vez=once>after@after-with(una_vez) | V2@verb-before-subject-after(una_vez) remodelada=renovate+PARTICIPLE+FEMININE@word-agrees-with(remodelada,cocina) | S2 la=DEFINITE cocina=kitchen , | X no=not>none | E nos=we | V quedó=remain+PAST | S dinero=money | M para=for muebles=furniture nuevos=new+PLURAL .
      also:
        - X E V S M L2 V2 S2
        - una vez remodelada la cocina, no nos quedó dinero para nuevos muebles.
        - remodelada la cocina, no nos quedó dinero para muebles nuevos.
        - remodelada la cocina, no nos quedó dinero para nuevos muebles.
        - no nos quedó dinero para nuevos muebles una vez remodelada la cocina.
      not: remodelada > remodelado @word-agrees-with(remodelada,cocina) / remodelar / remodelando @form-needed(PARTICIPLE)
    act-after-act.4:
      say: L2 tras=after:tras@after-with(tras) | V2 recoger=collect:recoger+INFINITIVE@shared-subject | O2 suficientes=enough ejemplares=specimen+PLURAL , | S las=DEFINITE investigadoras=researcher+FEMININE+PLURAL | V volvieron=return+PAST | P al=to+DEFINITE laboratorio=laboratory .
      also:
        - S V P L2 V2 O2 / S , L2 V2 O2 , V P
        - tras recoger ejemplares suficientes, las investigadoras volvieron al laboratorio.
        - las investigadoras volvieron al laboratorio tras recoger ejemplares suficientes.
    act-after-act.5:
      say: L2 tras=after:tras@after-with(tras) | V2 haber=PERFECT+INFINITIVE sido=PASSIVE estafado=cheat-swindle+PARTICIPLE | T2 una_vez=once , | S Tom=tom | T ahora=now | V desconfía=wary:desconfiar | O de=of las=DEFINITE ofertas=offer-noun+PLURAL inusualmente=unusually baratas=cheap+FEMININE+PLURAL .
      also: L2 V2 T2 , (T S V / S V T) O / S , L2 V2 T2 , (T V) O / (T S V / S (T V)) O , L2 V2 T2
    accompanying-circumstance.1:
      say: S Leo=leo | V corrió=run+PAST | P por=along:por el=DEFINITE andén=platform | V2 apretando=clutch+GERUND@accompanying-with(apretando) | O2 el=DEFINITE boleto=ticket | P2 en=in una=one mano=hand .
      also:
        - S V P V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
        - Leo corrió por el andén con el boleto apretado en una mano.
        - con el boleto apretado en una mano, Leo corrió por el andén.
        - Leo corrió por el andén apretando el boleto con una mano.
      not: apretando > apretar / apretado @form-needed(GERUND) / con apretando @word-not-needed(con)
    accompanying-circumstance.2:
      say: V esperamos=wait+PAST+we | O el=DEFINITE último=last autobús=bus | M con=with@accompanying-with(con) los=DEFINITE dedos=finger+PLURAL entumecidos=numb+PLURAL de=because-of frío=cold-noun .
      also:
        - M , V O
        - V , M , O
        - esperamos el último autobús, los dedos entumecidos de frío.
      not: entumecidos > entumecido / entumecidas @adjective-agrees / entumecer @form-needed(PARTICIPLE)
    accompanying-circumstance.3:
      say: S los=DEFINITE dos=two ancianos=elderly+PLURAL amigos=friend+PLURAL | V estaban=be:estar+IMPERFECT sentados=sit+PLURAL | P en=in el=DEFINITE jardín=garden , | V2 rememorando=reminisce+GERUND@accompanying-with(rememorando) | O2 su=their juventud=youth .
      also:
        - V2 O2 , S V P / P (S V) , V2 O2
        - los dos amigos ancianos estaban sentados en el jardín, rememorando su juventud.
        - sentados en el jardín, los dos ancianos amigos estaban rememorando su juventud.
        - S , V2 O2 , V P
        - los dos ancianos amigos, sentados en el jardín, estaban rememorando su juventud.
    accompanying-circumstance.4:
      say: X no=not | V puedo=can+i | Vb concentrarme=concentrate+INFINITIVE | O en=on mi=my trabajo=work-noun | L2 con=with@accompanying-with(con) | S2 [ los=DEFINITE ] coches=car+PLURAL | V2@verb-after-subject tocando_la_bocina=honk+GERUND | P2 bajo=under:bajo>outside-of mi=my ventana=window .
      also: L2 S2 V2 P2 , X V Vb O / X V Vb O L2 S2 P2 V2
    accompanying-circumstance.5:
      say: S los=DEFINITE pasajeros=passenger+PLURAL | V salieron=leave+PAST | P del=from+DEFINITE sofocante=stuffy tren=train | V2 refunfuñando=grumble+GERUND@accompanying-with(refunfuñando) | M2 por=because-of:por>about el=DEFINITE largo=long retraso=delay .
      also:
        - V2 M2 , S V P / S , V2 M2 , V P / S V V2 P M2
        - los pasajeros salieron del tren sofocante refunfuñando por el largo retraso.
        - refunfuñando por el largo retraso, los pasajeros salieron del tren sofocante.
      not: refunfuñando > refunfuñar / refunfuñado @form-needed(GERUND) / en refunfuñando @word-not-needed(en)
    story.1:
      say: L2 tras=after:tras | V2 cerrar=close+INFINITIVE>closed | O2 el=DEFINITE restaurante=restaurant | T2 por=for:por la=DEFINITE noche=night , | S Tom=tom | V oyó=hear+PAST | L3 que=that-clause | S3 algo=something | V3 crujía=rustle+IMPERFECT | P3 entre=among las=DEFINITE cajas=box+PLURAL .
      clauses: 3=O
    story.2:
      say: V avanzó_con_sigilo=creep+PAST+he | P hacia=toward el=DEFINITE ruido=noise , | M con=with el=DEFINITE corazón=heart desbocado=pound-beat:desbocarse+PARTICIPLE | Mb y=and una=INDEFINITE sartén=frying-pan en=in la=DEFINITE mano=hand .
    story.3:
      say: M en_vez=instead-of de=of un=INDEFINITE ladrón=thief , | V encontró=find+PAST+he | O un=INDEFINITE gatito=kitten callejero=stray | V2 royendo=gnaw+GERUND | O2 un=INDEFINITE trozo=piece de=of pan=bread .
      clauses: 2=in-O
    story.4:
      say: L2 tras=after:tras | V2 comerse=eat+INFINITIVE | O2 el=DEFINITE mejor=good:mejor+SUPERLATIVE pescado=fish de=of Tom=tom , | S el=DEFINITE pequeño=small invitado=guest | V se=REFLEXIVE durmió=fall-asleep+PAST | P en=in su=his gorro=hat .
    story.5:
      say: T ahora=now | S el=DEFINITE diminuto=tiny sibarita=gourmet | V cena=dine | P allí=there | Tb todas=all>every las=DEFINITE noches=evening+PLURAL | L2 y=and | T2 jamás=never:jamás | V2 ha=PERFECT pagado=pay+PARTICIPLE | O2 una=INDEFINITE cuenta=bill .
      clauses: 2=main
  questions:
    - ¿Qué hacía el ruido? | Un gatito. | Un ladrón. | Un erizo.
    - ¿Dónde se durmió el visitante? | En el gorro de Tom. | En una caja. | En la sartén.

reports:
  title: Informes
  patterns:
    naming-an-action:
      name: Hablar de una acción como de una cosa
      shape: la … de … V O
      notes: action-as-noun-with(-ción) word-needed(de)
      forms:
        - restaurar → la restauración
        - suspender → la suspensión
        - descubrir → el descubrimiento
    formal-links:
      name: Enlazar ideas en estilo formal
      shape:
        - en vista de … , S V
        - debido a … , S V
      notes: formal-link-with(en_vista_de) manner-first
      forms:
        - por → debido a
        - sobre → con respecto a, en cuanto a
        - según → de acuerdo con
  sentences:
    naming-an-action.1:
      say: S la=DEFINITE restauración=restoration@action-as-noun-with(-ción) del=of+DEFINITE viejo=old puente=bridge | V llevará=take-time+FUTURE | T al_menos=at-least dos=two años=year+PLURAL .
      also:
        - V T S
        - la restauración del puente viejo llevará al menos dos años.
        - la restauración del viejo puente llevará dos años al menos.
        - restaurar el viejo puente llevará al menos dos años.
        - restaurar el puente viejo llevará al menos dos años.
        - la restauración del puente viejo llevará dos años al menos.
      not: la restauración > el restauración @noun-gender(restauración,FEMININE) / la restaurar / la restaurando @action-as-noun-with(-ción)
    naming-an-action.2:
      say: S la=DEFINITE demolición=demolition@action-as-noun-with(-ción) del=of+DEFINITE teatro=theater | V provocó=provoke+PAST | O una=INDEFINITE ola=wave de=of quejas=complaint+PLURAL de=from los=DEFINITE residentes=resident+PLURAL locales=local+PLURAL .
      not: demolición del > demolición el @word-needed(de) / demolición de el @contraction(de,el) / demoliendo del @action-as-noun-with(-ción)
    naming-an-action.3:
      say: S la=DEFINITE inspección=inspection@action-as-noun-with(-ción) periódica=regular+FEMININE del=of+DEFINITE equipo=equipment | V reduce=reduce | M sustancialmente=substantially | O la=DEFINITE probabilidad=likelihood de=of [ un=INDEFINITE ] accidente=accident .
      also: S V O M
    naming-an-action.4:
      say: S nuestra=our colaboración=collaboration@action-as-noun-with(-ción) con=with la=DEFINITE universidad=university | V condujo=lead-to+PAST | O al=to+DEFINITE descubrimiento=discovery@action-as-noun-with(-miento) de=of una=INDEFINITE nueva=new+FEMININE especie=species .
      also: nuestra colaboración con la universidad condujo al descubrimiento de una especie nueva.
      not: al descubrimiento > al descubriendo @action-as-noun-with(-miento) / a el descubrimiento @contraction(a,el) / el descubrimiento @verb-takes-preposition(conducir,a)
    naming-an-action.5:
      say: S la=DEFINITE suspensión=suspension@action-as-noun-with(-sión) del=of+DEFINITE servicio=service-transport de=of ferri=ferry | V ha=PERFECT dejado=leave-in-state+PARTICIPLE | O varios=several>a-few pueblos=village+PLURAL | C@complement-after-object completamente=completely aislados=isolated+PLURAL .
      also:
        - S V C O
        - la suspensión del servicio de ferri ha dejado varios pueblos aislados completamente.
    formal-links.1:
      say: M en_vista=in-view-of@formal-link-with(en_vista_de) de=of los=DEFINITE daños=damage+PLURAL estructurales=structural+PLURAL , | S la=DEFINITE biblioteca=library | V permanecerá=remain:permanecer+FUTURE | C cerrada=closed+FEMININE | T indefinidamente=indefinitely .
      also: S V C T M / S , M , V C T / M , S V T C
      not: en_vista de > en_vista a / en_vista con @fixed-expression(en_vista_de) / en_vista @word-needed(de)
    formal-links.2:
      say: R [ le=you+POLITE ] | V escribo=write+i | M con_respecto=with-regard-to@formal-link-with(con_respecto_a) a=to la=DEFINITE factura=invoice | O2 que=RELATIVE | V2@verb-after-opener envió=send+PAST+you | T2 la=DEFINITE semana=week pasada=last-previous+FEMININE .
      clauses: 2=in-M
      also: le escribo con respecto a la factura que envió la pasada semana.
    formal-links.3:
      say: M debido=owing-to@formal-link-with(debido_a) a=to una=INDEFINITE avería=malfunction técnica=technical+FEMININE , | V hemos=PERFECT+we tenido=must+PARTICIPLE que=must+PART | Vb aplazar=postpone+INFINITIVE | O su=your:su cita=appointment .
      also: V Vb O M
      not: debido a > debido de @fixed-expression(debido_a) / debida a @word-never-changes(debido) / debido @word-needed(a)
    formal-links.4:
      say: M de_acuerdo=in-accordance-with@formal-link-with(de_acuerdo_con) con=with las=DEFINITE nuevas=new+FEMININE+PLURAL normas=rule+PLURAL , | S todos=all los=DEFINITE solicitantes=applicant+PLURAL | V deben=must:deber | Vb cumplir=meet-satisfy+INFINITIVE | O los=DEFINITE mismos=same+PLURAL criterios=criterion+PLURAL .
      also:
        - S V Vb O , M / S , M , V Vb O
        - de acuerdo con las normas nuevas, todos los solicitantes deben cumplir los mismos criterios.
        - todos los solicitantes deben cumplir los mismos criterios, de acuerdo con las normas nuevas.
    formal-links.5:
      say: M en_cuanto=in-terms-of@formal-link-with(en_cuanto_a) al=to+DEFINITE costo=cost-noun , | S la=DEFINITE diferencia=difference entre=between las=DEFINITE dos=two opciones=option+PLURAL | V es=be | C insignificante=negligible .
      also:
        - S V C M / S , M , V C
        - la diferencia en cuanto al costo entre las dos opciones es insignificante.
      not: al > del / el @fixed-expression(en_cuanto_a) / a el @contraction(a,el)
    story.1:
      say: S el=DEFINITE informe=report de=of Nina=nina | V demostró=prove+PAST>show | L2 que=that-clause | S2 la=DEFINITE eliminación=removal de=of la=DEFINITE vegetación=vegetation silvestre=wild:silvestre | V2 era=be+IMPERFECT | C2 perjudicial=detrimental | M2 para=for las=DEFINITE abejas=bee+PLURAL de=of la=DEFINITE ciudad=town .
      clauses: 2=O
    story.2:
      say: M en_vista=in-view-of de=of estos=this resultados=result+PLURAL , | V recomiendo=recommend+i | Vb crear=create+INFINITIVE | O un=INDEFINITE prado=meadow | P2 donde=where-link | V2@verb-after-opener puedan=can+SUBJUNCTIVE | V2b prosperar=flourish+INFINITIVE | S2 las=DEFINITE flores_silvestres=wildflower+PLURAL .
      clauses: 2=in-O
    story.3:
      say: M debido=owing-to a=to las=DEFINITE limitaciones=constraint+PLURAL económicas=financial+FEMININE+PLURAL , | S el=DEFINITE municipio=town:el_municipio | X solo=only | V pudo=can+PAST | Vb ofrecer=offer+INFINITIVE | O un=INDEFINITE premio=prize | R al=to+DEFINITE jardín=garden con=with más=most abejas=bee+PLURAL .
    story.4:
      say: T tras=after:tras una=INDEFINITE metódica=methodical+FEMININE inspección=inspection de=of cuarenta=forty jardines=garden+PLURAL , | S los=DEFINITE jueces=judge-contest+PLURAL | V anunciaron=announce+PAST | O su=their decisión=decision .
    story.5:
      say: S el=DEFINITE ganador=winner | V fue=be+PAST | C Omar=omar , | S2 que=RELATIVE | X2 simplemente=simply | V2 llevaba=spend-time:llevar+IMPERFECT | T2 desde=since abril=april | V2b olvidándose=forget+GERUND | V2c de=LINKER cortar=cut+INFINITIVE | O2 el=DEFINITE césped=grass .
      clauses: 2=in-C
  questions:
    - ¿Por qué no creó un prado el municipio? | Le faltaba dinero. | Le faltaba terreno. | Dudaba del informe.
    - ¿Por qué ganó Omar? | No había cortado el césped. | Había plantado rosas. | Había comprado abejas.

careful-claims:
  title: Afirmar con cautela
  patterns:
    tendencies-and-appearances:
      name: Describir tendencias y apariencias
      shape:
        - S tiende a Vb O
        - S suele Vb O
        - S parece Vb O
      notes: tendency-with(tender_a) tendency-with(soler) seeming-with(parecer)
      forms:
        - tender → tiendo, tiende, tienden
        - soler → suelo, suele, suelen
    partial-denial:
      name: Negar solo una parte de una idea
      shape:
        - S no siempre V C
        - no todo … V C
        - no es que S V
      notes: partial-denial-with(no_siempre) verb-form-after(no_es_que,SUBJUNCTIVE)
      forms:
        - soy → no es que sea
        - convencidos → no del todo convencidos
  sentences:
    tendencies-and-appearances.1:
      say: S las=DEFINITE personas=person+PLURAL>people con=with trabajos=job+PLURAL sedentarios=sedentary+PLURAL | V tienden=tend@tendency-with(tender_a) | Vb a=LINKER sufrir=suffer+INFINITIVE | O dolor=pain de=of espalda=back-body y=and fatiga=fatigue .
      also: las personas con trabajos sedentarios tienden a sufrir fatiga y dolor de espalda.
      not: a sufrir > sufrir / de sufrir @verb-takes-preposition(tender,a) / a sufren @one-verb-changes
    tendencies-and-appearances.2:
      say: S el=DEFINITE nuevo=new medicamento=medicine:el_medicamento | V parece=seem@seeming-with(parecer) | Vb aliviar=alleviate+INFINITIVE | O el=DEFINITE dolor=pain | L2 sin=without | V2 causar=cause+INFINITIVE | O2 efectos_secundarios=side-effect+PLURAL graves=serious:grave+PLURAL .
      also:
        - L2 V2 O2 , S V Vb O
        - el nuevo medicamento parece aliviar el dolor sin causar graves efectos secundarios.
        - el medicamento nuevo parece aliviar el dolor sin causar efectos secundarios graves.
        - el medicamento nuevo parece aliviar el dolor sin causar graves efectos secundarios.
      not: parece aliviar > aparece aliviar @word-for-this-sense(parecer,aparecer) / parece a aliviar @word-not-needed(a) / parece aliviando @verb-form-after(parecer,INFINITIVE)
    tendencies-and-appearances.3:
      say: V suelo=tend:soler+i@tendency-with(soler) | Vb confiar=trust+INFINITIVE | O en=in mi=my intuición=intuition | L2 cuando=when-link | V2 tengo=must+i que=must+PART | V2b decidir=decide+INFINITIVE | M2 rápidamente=quickly .
      also: L2 V2 V2b M2 , V Vb O
      not: confiar > a confiar @word-not-needed(a) / confío @one-verb-changes / confiando @verb-form-after(soler,INFINITIVE)
    tendencies-and-appearances.4:
      say: S este=this cuadro=painting | V parece=seem@seeming-with(parecer) | Vb retratar=portray+INFINITIVE | O [ a=OBJECT ] una=INDEFINITE familia=family de=of campesinos=peasant+PLURAL | S2 que=RELATIVE | V2 vuelve=return | P2 del=from+DEFINITE campo=field .
      clauses: 2=in-O
    tendencies-and-appearances.5:
      say: S los=DEFINITE estudiantes=student+PLURAL | V tienden=tend>likely@tendency-with(tender_a) | M más=more | Vb a=LINKER soñar_despiertos=daydream+INFINITIVE | L2 cuando=when-link | S2 las=DEFINITE clases=lesson+PLURAL | V2 son=be | C2 largas=long+FEMININE+PLURAL y=and monótonas=monotonous+FEMININE+PLURAL .
      also:
        - S V Vb M L2 S2 V2 C2 / L2 S2 V2 C2 , S V (M Vb) / S , L2 S2 V2 C2 , V M Vb
        - los estudiantes tienden más a soñar despiertos cuando las clases son monótonas y largas.
    partial-denial.1:
      say: S los=DEFINITE materiales=material+PLURAL caros=expensive+PLURAL | X no=not | V son=be | Xb necesariamente=necessarily@partial-denial-with(no_necesariamente) | C más=more duraderos=durable+PLURAL | M@standard-after-adjective que=than los=DEFINITE baratos=cheap+PLURAL .
      also: S X Xb V C M / X Xb S V C M
      not: no son > son no @negation-before-verb / no están @be-for-identity(ser) / no es @verb-agrees
    partial-denial.2:
      say: X no=not@partial-denial-with(no_es_que) | V es=be | L2 que=that-clause | V2 sea=be+SUBJUNCTIVE+i | C2 cínica=cynical+FEMININE ; | X3 simplemente=simply | V3 necesito=need+i | O3 pruebas=evidence creíbles=credible+PLURAL .
      clauses: 2=S 3=main
      also: X V L2 V2 C2 ; V3 X3 O3 / X3 V3 O3 ; X V L2 V2 C2
      not: sea > ser / siendo / seré @verb-form-after(no_es_que,SUBJUNCTIVE)
    partial-denial.3:
      say: S no=not@partial-denial-with(no_todo) todo=everything | O2 lo=DEFINITE que=RELATIVE | S2 una=INDEFINITE empresa=company | V2 puede=can | V2b hacer=do+INFINITIVE | M2 legalmente=legally | V es=be | C ético=ethical .
      clauses: 2=in-S
      also:
        - S O2 (S2 (V2 M2) V2b / V2 V2b (S2 M2) / M2 V2 V2b S2 / M2 S2 V2 V2b) V C
        - no es ético todo lo que una empresa puede hacer legalmente.
        - S O2 S2 M2 V2 V2b V C
      not: todo lo que > todo que @word-needed(lo) / todos lo que @word-agrees-with(todo,lo) / todo lo qué @word-for-this-sense(que,qué)
    partial-denial.4:
      say: X no=not | V estamos=be:estar+we | M@detail-before-description del_todo=entirely@partial-denial-with(no_del_todo) | C convencidos=convinced+PLURAL | L2 de=LINKER que=that-clause | S2 las=DEFINITE ventajas=advantage+PLURAL | V2 superen=outweigh+SUBJUNCTIVE@subjunctive-for-unreal | O2 los=DEFINITE inconvenientes=drawback+PLURAL .
      clauses: 2=O
      also: X V C M L2 S2 V2 O2
    partial-denial.5:
      say: S los=DEFINITE expertos=expert+PLURAL con=with más=most conocimientos=knowledgeable:los_conocimientos | X no=not | T siempre=always@partial-denial-with(no_siempre) | V son=be | C los=DEFINITE mejores=good:mejor+SUPERLATIVE profesores=teacher+PLURAL .
      also: S X V T C / X T (S V) C
    story.1:
      say: C algo=somewhat inquieto=apprehensive , | S Leo=leo | R le=she>sara | V pidió=ask-request+PAST | Rb a=to Sara=sara | O su=her opinión=opinion sincera=candid+FEMININE sobre=about el=DEFINITE primer=first capítulo=chapter de=of su=his novela=novel .
    story.2:
      say: X no=not | V es=be | L2 que=that-clause | S2 el=DEFINITE capítulo=chapter | V2 sea=be+SUBJUNCTIVE | C2 malo=bad , | L3 pero=but | S3 tu=your protagonista=heroine | V3 tiende=tend | V3b a=LINKER ser=be+INFINITIVE | C3 terriblemente=terribly sarcástica=sarcastic+FEMININE .
      clauses: 2=S 3=main
    story.3:
      say: S eso=that | X no=not | V es=be | Xb necesariamente=necessarily | C un=INDEFINITE defecto=flaw , | L2 ya_que=because:ya_que | X2 también=also | V2 salva=save+she | O2 vidas=life+PLURAL | T2 todos=all>every los=DEFINITE días=day+PLURAL .
    story.4:
      say: S Sara=sara | V siguió=continue+PAST | Vb leyendo=read+GERUND | L2 y=and | V2 descubrió=discover+PAST | L3 que=that-clause | S3 la=DEFINITE protagonista=heroine | V3 tenía=have+IMPERFECT | O3 un=INDEFINITE marido=husband olvidadizo=forgetful con=with una=INDEFINITE guitarra=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X pensándolo_bien=on-reflection , | V parece=seem+she | C una=INDEFINITE mujer=woman muy=very perspicaz=perceptive y=and de=with:de una=INDEFINITE paciencia=patience inmensa=immense+FEMININE .
  questions:
    - ¿Qué critica Sara al principio? | El sarcasmo de la protagonista. | La lentitud de la trama. | Las largas descripciones.
    - ¿Por qué cambia Sara de opinión? | Se reconoce en el personaje. | Leo reescribe el capítulo. | Omar elogia el libro.

negotiating:
  title: Negociar
  patterns:
    setting-terms:
      name: Fijar las condiciones de un acuerdo
      shape:
        - S V O a condición de que S V
        - S V O siempre y cuando S V
      notes: provided-with(a_condición_de_que) verb-form-after(a_condición_de_que,SUBJUNCTIVE)
      forms:
        - repara → a condición de que repare
        - se convirtió → a condición de que se convirtiera
    taking-precautions:
      name: Prevenir lo que podría salir mal
      shape:
        - V O por si S V
        - S V ; de lo contrario , S V
      notes: in-case-with(por_si) otherwise-with(de_lo_contrario) present-for-future
  sentences:
    setting-terms.1:
      say: V firmaremos=sign+FUTURE+we | O el=DEFINITE contrato=contract | L2 a_condición_de=on-condition-that@provided-with(a_condición_de_que) que=that-clause | S2 [ usted=you:usted+POLITE ] | V2 repare=repair+SUBJUNCTIVE | O2 las=DEFINITE tuberías=plumbing .
      also: V O L2 V2 S2 O2 / L2 (S2 V2) O2 , V O
      not: repare > repara / reparará / repararía @verb-form-after(a_condición_de_que,SUBJUNCTIVE)
    setting-terms.2:
      say: R te=you | V cambio=change+i>swap+i | O el=DEFINITE turno=shift , | L2 siempre_y_cuando=provided-that@provided-with(siempre_y_cuando) | V2 avises=tell:avisar+SUBJUNCTIVE+you | T2 antes=beforehand:antes | R2 a=to la=DEFINITE gerente=manager .
      also: R V O , L2 (V2 R2 T2 / T2 V2 R2) / L2 (V2 (R2 T2) / T2 V2 R2) , R V O
      not: avises > avisas / avisarás / avisar @verb-form-after(siempre_y_cuando,SUBJUNCTIVE)
    setting-terms.3:
      say: S los=DEFINITE visitantes=visitor+PLURAL | V pueden=may-allowed | Vb entrar=enter+INFINITIVE | P en=in el=DEFINITE laboratorio=laboratory | L2 a_condición_de=on-condition-that@provided-with(a_condición_de_que) que=that-clause | V2 cumplan=comply+SUBJUNCTIVE+they | O2 las=DEFINITE normas=rule+PLURAL de=of seguridad=safety .
      also: L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P / L2 S V2 O2 , V Vb P
    setting-terms.4:
      say: V legó=bequeath+PAST+she | O su=her casa=house | R a=to la=DEFINITE ciudad=town | L2 a_condición_de=on-condition-that@provided-with(a_condición_de_que) que=that-clause | V2 se=REFLEXIVE convirtiera=become:convertirse+PAST+SUBJUNCTIVE | C2 en=into biblioteca=library .
      also: V R O L2 V2 C2 / L2 V2 C2 , V O R
      not: convirtiera > convirtió / convertiría / convertía @verb-form-after(a_condición_de_que,SUBJUNCTIVE)
    setting-terms.5:
      say: S el=DEFINITE banco=bank | V financiará=finance-verb+FUTURE | O el=DEFINITE proyecto=project , | L2 siempre_y_cuando=provided-that@provided-with(siempre_y_cuando) | O2 lo=it | V2 supervise=oversee+SUBJUNCTIVE | S2@new-subject-last un=INDEFINITE ingeniero=engineer con=with experiencia=experience>experienced .
      also: S V O , L2 S2 O2 V2 / L2 (S2 O2-V2) , S V O / L2 S2 V2 O , S O2 V
    taking-precautions.1:
      say: V guarde=keep:guardar+IMPERATIVE+POLITE | O una=INDEFINITE copia=copy del=of+DEFINITE acuerdo=agreement | L2 por_si=in-case@in-case-with(por_si) | S2 el=DEFINITE contratista=contractor | V2 cambia=change-mind de_opinión=change-mind+PART .
      also: V O L2 V2 S2 / L2 (S2 V2) , V O
      not: cambia > cambie / cambiará / cambiaría @present-for-future
    taking-precautions.2:
      say: V debemos=must:deber+we | Vb confirmar=confirm+INFINITIVE | O la=DEFINITE reserva=booking | T hoy=today ; | L2 de_lo_contrario=otherwise@otherwise-with(de_lo_contrario) , | V2 perderemos=forfeit+FUTURE+we | O2 el=DEFINITE depósito=deposit .
      clauses: 2=main
      also: (T V Vb / V Vb T) O ; L2 , V2 O2
      not: de_lo_contrario > al_contrario @word-for-this-sense(de_lo_contrario,al_contrario) / sino / a_menos_que @otherwise-with(de_lo_contrario)
    taking-precautions.3:
      say: V he=PERFECT+i traído=bring+PARTICIPLE | O algunas=some>a-few muestras=sample+PLURAL | L2 por_si=in-case@in-case-with(por_si) | S2 los=DEFINITE clientes=client+PLURAL | V2 quieren=want | V2b comparar=compare+INFINITIVE | O2 los=DEFINITE colores=color+PLURAL .
      also: L2 S2 V2 V2b O2 , V O
      not: quieren > quieran / querrán / querrían @present-for-future
    taking-precautions.4:
      say: P en=at este=this mercado=market | V hay_que=must:haber_que | Vb regatear=haggle+INFINITIVE ; | L2 si_no=otherwise:si_no@otherwise-with(si_no) , | V2 pagarás=pay+FUTURE+you | O2 el=DEFINITE doble=twice:el_doble .
      clauses: 2=main
      also: V Vb P ; L2 , V2 O2
    taking-precautions.5:
      say: X por_favor=please , | V formulen=formulate+IMPERATIVE+you-plural | O sus=your:su requisitos=requirement+PLURAL | M claramente=clearly ; | L2 de_lo_contrario=otherwise@otherwise-with(de_lo_contrario) , | V2 habrá=exist+FUTURE | O2 malentendidos=misunderstanding+PLURAL | T2 desde=from:desde el=DEFINITE principio=outset .
      clauses: 2=main
      also: (X , V (O M) / V (O M) , X / V , X , (O M)) ; L2 , (V2 O2 T2 / T2 V2 O2)
    story.1:
      say: S Mia=mia | V quería=want+IMPERFECT | Vb alquilar=rent-verb+INFINITIVE | O el=DEFINITE taller=workshop vacío=empty del=of+DEFINITE señor_Silva=mr-silva , | L2 pero=but | V2 temía=fear-verb+IMPERFECT | L3 que=that-clause | S3 el=DEFINITE precio=price | V3 fuera=be+PAST+SUBJUNCTIVE | C3 prohibitivo=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V preparó=prepare+PAST+she | O un=INDEFINITE elaborado=elaborate discurso=speech | L2 por_si=in-case | V2 tenía=must+IMPERFECT+she que=must+PART | V2b regatear=haggle+INFINITIVE | M2 con=with él=he .
    story.3:
      say: V puede=may-allowed+you | Vb usar=use+INFINITIVE | O ~lo=it | M gratis=for-free , | L2 a_condición_de=on-condition-that que=that-clause | V2 tome=drink:tomar+SUBJUNCTIVE+you | O2 el=DEFINITE té=tea | M2 conmigo=with:conmigo+i | T2 los=DEFINITE domingos=sunday+PLURAL .
    story.4:
      say: V tiene=must+you que=must+PART | Vb dejarme=let+INFINITIVE+i | Vc traer=bring+INFINITIVE | O el=DEFINITE pastel=cake ; | L2 de_lo_contrario=otherwise , | X2 no=not | V2 puedo=can+i | V2b aceptar=accept+INFINITIVE | O2 su=your:su oferta=offer-noun .
      clauses: 2=main
    story.5:
      say: S el=DEFINITE té=tea de=of los=DEFINITE domingos=sunday+PLURAL | V se=REFLEXIVE convirtió=become:convertirse+PAST | C en=into la=DEFINITE única=only-adj+FEMININE cita=appointment | P2 a=to>for la=DEFINITE que=RELATIVE | S2 Mia=mia | T2 nunca=never | V2 llegaba=arrive+IMPERFECT>be | T2b tarde=late-adv>late .
      clauses: 2=in-C
  questions:
    - ¿Qué quiere a cambio el señor Silva? | Compañía los domingos. | Ayuda en el jardín. | Un alquiler módico.
    - ¿En qué insiste Mia? | En llevar el pastel. | En pintar las paredes. | En firmar un contrato.

drama:
  title: Tensión dramática
  patterns:
    instant-succession:
      name: Un hecho justo después de otro
      shape:
        - apenas había V cuando S V
        - nada más V , S V
      notes: as-soon-as-with(apenas_…_cuando) verb-form-after(nada_más,INFINITIVE)
      forms:
        - abrí → apenas había abierto
        - subimos → nada más subir
    not-until-then:
      name: Subrayar lo tarde que ocurre algo
      shape:
        - solo después de … V S
        - no V hasta que S V
      notes: only-after-with(solo_después_de) until-with(hasta_que) subjunctive-for-future(hasta_que)
  sentences:
    instant-succession.1:
      say: L2 nada_más=no-sooner:nada_más@as-soon-as-with(nada_más) | V2 subirnos=climb:subirse+INFINITIVE+we | P2 a=into:a la=DEFINITE canoa=canoe , | V empezó=begin:empezar+PAST+it | Vb a=LINKER hundirse=sink-verb+INFINITIVE .
      also:
        - V Vb L2 V2 P2
        - nada más subirnos, la canoa empezó a hundirse.
        - la canoa empezó a hundirse nada más subirnos.
      not: subirnos > subiéndonos / subido / subamos @verb-form-after(nada_más,INFINITIVE)
    instant-succession.2:
      say: T apenas=no-sooner@as-soon-as-with(apenas_…_cuando) | V había=PAST_PERFECT llegado=reach+PARTICIPLE | S la=DEFINITE tormenta=storm | P a=to la=DEFINITE ciudad=town | L2 cuando=when-link>than | S2 las=DEFINITE luces=light-lamp+PLURAL | V2 comenzaron=begin+PAST | V2b a=LINKER parpadear=flicker+INFINITIVE .
      also: (T V (S P) / (S T) V P) L2 (S2 V2-V2b)
    instant-succession.3:
      say: T apenas=hardly@as-soon-as-with(apenas_…_cuando) | V había=PAST_PERFECT+i abierto=open+PARTICIPLE | O el=DEFINITE portón=gate | L2 cuando=when-link | O2 me=i | V2 atacó=attack+PAST | S2@new-subject-last un=INDEFINITE ganso=goose feroz=ferocious .
      also:
        - T V O L2 S2 O2 V2
        - apenas había abierto el portón cuando me atacó un feroz ganso.
        - apenas había abierto el portón cuando un feroz ganso me atacó.
      not: cuando > que / como / mientras @as-soon-as-with(apenas_…_cuando)
    instant-succession.4:
      say: T apenas=no-sooner@as-soon-as-with(apenas_…_cuando) | V habían=PAST_PERFECT+they comprado=buy+PARTICIPLE | O las=DEFINITE acciones=share-stock+PLURAL | L2 cuando=when-link>than | S2 el=DEFINITE precio=price | V2 se=REFLEXIVE desplomó=plummet+PAST .
      also: T V O L2 V2 S2
      not: habían comprado > han comprado / hayan comprado @earlier-past-with(habían_comprado) / habían compradas @word-never-changes(comprado)
    instant-succession.5:
      say: S Tom=tom | T apenas=barely@as-soon-as-with(apenas_…_cuando) | V había=PAST_PERFECT puesto=put+PARTICIPLE | O el=DEFINITE pescado=fish | P en=on la=DEFINITE mesa=table | L2 cuando=when-link | S2 el=DEFINITE gato=cat | V2 se=REFLEXIVE abalanzó=pounce+PAST | P2 sobre=on:sobre él=it .
      also: (S T V / T (S V)) (O P) L2 (S2 V2-P2)
    not-until-then.1:
      say: L2 solo=only@only-after-with(solo_después_de) después=after de=of | V2 pagar=pay+INFINITIVE | V me=REFLEXIVE di_cuenta=realize+PAST+i | C3@opener-first(lo_…_que) de=LINKER lo=DEFINITE ingenuo=naive que=LINKER | V3 había=PAST_PERFECT+i sido=be+PARTICIPLE .
      clauses: 3=O
      also:
        - V C3 V3 L2 V2 / V L2 V2 C3 V3
        - solo me di cuenta de lo ingenuo que había sido después de pagar.
      not: pagar > pagué / pagando / pagaba @verb-form-after(después_de,INFINITIVE)
    not-until-then.2:
      say: X no=not | V vimos=see+PAST+we | O la=DEFINITE silueta=silhouette del=of+DEFINITE castillo=castle | L2 hasta=until@only-after-with(no_…_hasta_que) que=that-clause | V2 se=REFLEXIVE disipó=clear-disperse+PAST | S2 la=DEFINITE niebla=fog .
      also: X V O L2 S2 V2 / L2 (S2 V2) X V O
      not: hasta que > hasta @word-needed(que) / hasta de que @word-not-needed(de) / que hasta @word-before-word(hasta,que)
    not-until-then.3:
      say: T solo=only@only-after-with(solo_tras) tras=after:tras una=INDEFINITE larga=long+FEMININE investigación=investigation | V@verb-after-opener admitió=admit+PAST | S el=DEFINITE director=director | V2 haber=PERFECT+INFINITIVE aceptado=accept+PARTICIPLE>take | O2 sobornos=bribe+PLURAL .
      clauses: 2=O
      also:
        - T S V V2 O2 / S V V2 O2 T / S (T V) V2 O2
        - el director solo admitió haber aceptado sobornos tras una larga investigación.
        - solo tras una investigación larga admitió el director haber aceptado sobornos.
        - S V T V2 O2
        - solo tras una investigación larga el director admitió haber aceptado sobornos.
    not-until-then.4:
      say: S estas=this semillas=seed+PLURAL | X no=not | V germinarán=sprout+FUTURE | L2 hasta=until@only-after-with(no_…_hasta_que) que=that-clause | S2 la=DEFINITE tierra=soil | V2 esté=be:estar+SUBJUNCTIVE | C2 lo_bastante=enough:lo_bastante caliente=warm:caliente .
      also: L2 S2 V2 C2 , (S X-V) / S X V L2 V2 C2 S2
      not: esté > estará / estaría @subjunctive-for-future(hasta_que) / estén @verb-agrees
    not-until-then.5:
      say: L2 solo=only@only-after-with(solo_cuando) cuando=when-link | V2 lleguen=reach+SUBJUNCTIVE+you-plural@subjunctive-for-future(cuando) | P2 a=to la=DEFINITE cumbre=summit | V verán=see+FUTURE+you-plural | O todo=all>whole el=DEFINITE panorama=panorama .
      also:
        - V O L2 V2 P2
        - solo verán todo el panorama cuando lleguen a la cumbre.
    story.1:
      say: T apenas=no-sooner | V había=PAST_PERFECT llegado=reach+PARTICIPLE | S Leo=leo | P al=to+DEFINITE puente=bridge | L2 cuando=when-link>than | V2 vio=see+PAST+he | O2 una=INDEFINITE mano=hand pequeña=small+FEMININE | P2 en=in el=DEFINITE río=river .
    story.2:
      say: V se=REFLEXIVE lanzó=plunge+PAST+he | M instintivamente=instinctively | P al=into:a+DEFINITE agua=water helada=icy+FEMININE | L2 y=and | V2 luchó=fight+PAST | M2 con_fiereza=fiercely | O2 contra=against la=DEFINITE corriente=current-water .
      clauses: 2=main
    story.3:
      say: L2 solo=only después=after de=of | V2 volver=return+INFINITIVE>back | M2 a_nado=swim | V se=REFLEXIVE dio_cuenta=notice:darse_cuenta+PAST+he | L3 de=LINKER que=that-clause | V3 había=PAST_PERFECT+he rescatado=rescue+PARTICIPLE | O3 una=INDEFINITE muñeca=doll grande=large .
      clauses: 3=O
    story.4:
      say: S la=DEFINITE situación=situation | V parecía=seem+IMPERFECT | C ridícula=ludicrous+FEMININE , | L2 hasta=until que=that-clause | S2 la=DEFINITE hija=daughter pequeña=small+FEMININE de=of Sara=sara | V2 vino=come+PAST | M2 corriendo=run+GERUND | P2 hacia=toward él=he | M2b entre=among>in lágrimas=tear+PLURAL .
    story.5:
      say: V lleva=spend-time:llevar+she | T todo=all el=DEFINITE día=day | Vb buscando=search+GERUND | O esa=that muñeca=doll , | L2 así_que=so | T2 ahora=now | V2 eres=be+you | C2 su=her héroe=hero-brave>hero .
      clauses: 2=main
  questions:
    - ¿Qué sacó Leo del río? | Una muñeca. | A un niño. | A un perro.
    - ¿A quién alegró más el rescate? | A la hija de Sara. | A la hermana menor de Tom. | A la jefa de Mia.

likeness:
  title: Semejanzas
  patterns:
    imagined-likeness:
      name: Comparar con algo imaginado
      shape: S V como si S V
      notes: as-if-with(como_si) past-form-for-unreal verb-form-after(como_si,SUBJUNCTIVE)
      forms:
        - son → como si fueran
        - dije → como si hubiera dicho
    drawing-a-parallel:
      name: Trazar un paralelo
      shape:
        - así como S V O , S V O
        - S V O , igual que S V O
      notes: just-as-with(así_como) parallel-halves
  sentences:
    imagined-likeness.1:
      say: R [ les=they>colleague ] | V habla=talk+he | Rb a=to sus=his colegas=colleague+PLURAL | L2 como_si=as-if@as-if-with(como_si) | V2 fueran=be+PAST+SUBJUNCTIVE+they | C2 [ sus=his ] subordinados=subordinate+PLURAL .
      also: Rb R V L2 V2 C2
      not: fueran > eran / serían @verb-form-after(como_si,SUBJUNCTIVE) / sean @past-form-for-unreal
    imagined-likeness.2:
      say: V sonrió=smile+PAST+she | M con_suficiencia=smugly , | L2 como_si=as-if@as-if-with(como_si) | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+she sabido=know+PARTICIPLE | O2 la=DEFINITE respuesta=answer-noun | T2 desde=from:desde el=DEFINITE principio=beginning .
      also:
        - V M , L2 (T2 V2) O2 / L2 V2 O2 T2 , V M
        - V M , L2 V2 T2 O2
      not: hubiera > había / habría @verb-form-after(como_si,SUBJUNCTIVE) / haya @past-form-for-unreal
    imagined-likeness.3:
      say: ¿ M por_qué=why | O me=i | V miras=look+you | L2 como_si=as-if@as-if-with(como_si) | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+i dicho=say+PARTICIPLE | O2 algo=something desconsiderado=insensitive ?
    imagined-likeness.4:
      say: S la=DEFINITE vieja=old+FEMININE lavadora=washing-machine | V retumba=rumble | L2 como_si=as-if@as-if-with(como_si) | V2 pasara=pass+PAST+SUBJUNCTIVE | S2 un=INDEFINITE tren=train | P2 por=through:por la=DEFINITE cocina=kitchen .
      also:
        - S V L2 (S2 V2 P2 / (V2 P2) S2)
        - la lavadora vieja retumba como si pasara un tren por la cocina.
        - la lavadora vieja retumba como si un tren pasara por la cocina.
        - la lavadora vieja retumba como si por la cocina pasara un tren.
    imagined-likeness.5:
      say: V usamos=use+we | O [ el=DEFINITE ] agua=water | L2 como_si=as-if@as-if-with(como_si) | S2 los=DEFINITE recursos=resource+PLURAL de=of nuestro=our planeta=planet | V2 fueran=be+PAST+SUBJUNCTIVE | C2 ilimitados=limitless+PLURAL .
      also: V O L2 V2 C2 S2 / L2 S2 V2 C2 , V O
      not: fueran > son / serían @verb-form-after(como_si,SUBJUNCTIVE) / sean @past-form-for-unreal
    drawing-a-parallel.1:
      say: L2 así=just-as@just-as-with(así_como) como=just-as+PART | S2 un=INDEFINITE corredor=runner | V2 necesita=need | O2 resistencia=stamina , | S un=INDEFINITE escritor=writer | V necesita=need | O paciencia=patience .
      also:
        - S V O , L2 S2 V2 O2
        - como un corredor necesita resistencia, así un escritor necesita paciencia.
        - un escritor necesita paciencia, como un corredor necesita resistencia.
      not: así como > así cómo @word-for-this-sense(como,cómo) / tan como / así cuanto @just-as-with(así_como)
    drawing-a-parallel.2:
      say: L2 así_como=just-as@just-as-with(así_como) | S2 una=INDEFINITE canción=song | V2 puede=can | V2b evocar=evoke+INFINITIVE | O2 recuerdos=memory-recollection+PLURAL , | X también=also>thus | V@verb-before-new-subject puede=can | Vb hacerlo=do+INFINITIVE+it@stand-in-word(hacerlo) | S@new-subject-last un=INDEFINITE olor=smell-noun familiar=familiar .
      also: L2 S2 V2 V2b O2 , ((S X) V Vb / S V Vb X / V Vb X S)
    drawing-a-parallel.3:
      say: L2 igual=just-as:igual_que@just-as-with(igual_que) que=just-as+PART | S2 los=DEFINITE parásitos=parasite+PLURAL | V2 debilitan=weaken | O2 un=INDEFINITE árbol=tree , | S el=DEFINITE engaño=deceit | V debilita=weaken | O una=INDEFINITE amistad=friendship .
      also:
        - S V O , L2 S2 V2 O2
        - igual que los parásitos debilitan a un árbol, el engaño debilita una amistad.
      not: igual que > igual de / igual a / mismo que @just-as-with(igual_que)
    drawing-a-parallel.4:
      say: L2 así_como=just-as@just-as-with(así_como) | S2 [ yo=i ] | V2 aprendí=learn+PAST | M2 de=from mi=my predecesora=predecessor+FEMININE , | S usted=you:usted+POLITE | V aprenderá=learn+FUTURE | M de=from mí=i .
      also: L2 (S2 V2) M2 , (S V) M / S V M , L2 (S2 V2) M2
      not: mí > yo / me @form-of-word(yo,mí) / mío @word-for-this-sense(mí,mío)
    drawing-a-parallel.5:
      say: S los=DEFINITE niños=child+PLURAL | V dependen=rely | O de=on:de sus=their padres=parent | L2 para=for | V2 sentir=feel+INFINITIVE>reassurance | O2 seguridad=reassurance , | L3 igual_que=just-as:igual_que@just-as-with(igual_que) | S3 las=DEFINITE plantas=plant+PLURAL | V3 dependen=rely | O3 de=on:de la=DEFINITE luz=light .
      also:
        - L3 S3 V3 O3 , S V O L2 V2 O2 / L2 V2 O2 , S V O , L3 S3 V3 O3
        - los niños dependen de sus padres para sentir seguridad, igual que las plantas de la luz.
    story.1:
      say: S la=DEFINITE nueva=new+FEMININE aprendiza=apprentice+FEMININE de=of Tom=tom | V miraba_fijamente=stare+IMPERFECT | O su=her salsa=sauce quemada=burn+PARTICIPLE+FEMININE | L2 como_si=as-if | V2 se=REFLEXIVE hubiera=PAST_PERFECT+SUBJUNCTIVE acabado=end-verb:acabarse+PARTICIPLE | S2 el=DEFINITE mundo=world .
    story.2:
      say: L2 así_como=just-as | S2 un=INDEFINITE niño=child | V2 aprende=learn | V2b a=LINKER caminar=walk+INFINITIVE | M2 cayéndose=fall+GERUND , | S un=INDEFINITE cocinero=cook-noun | V aprende=learn | M a_base_de=through:a_base_de errores=mistake+PLURAL .
    story.3:
      say: V sacó=take-out+PAST+he | O una=INDEFINITE sartén=frying-pan completamente=completely negra=black+FEMININE , | V2 sosteniéndola=hold+GERUND+it | L3 como_si=as-if | V3 fuera=be+PAST+SUBJUNCTIVE | C3 una=INDEFINITE valiosa=precious+FEMININE joya=gem .
      clauses: 3=under-2
    story.4:
      say: O@emphasis-first esta=this | Ob la=it>this | V quemé=burn+PAST+i | T en=on mi=my primer=first día=day como=as cocinero=cook-noun , | L2 y=and | S2 los=DEFINITE bomberos=firefighter+PLURAL | V2 tuvieron=must+PAST que=must+PART | V2b venir=come+INFINITIVE | T2 dos_veces=twice .
      clauses: 2=main
    story.5:
      say: S ella=she | V se=REFLEXIVE rio=laugh+PAST | L2 y=and | V2 comenzó=begin+PAST | T2 de_nuevo=again , | L3 y=and | T3 ahora=now | S3 dos=two sartenes=frying-pan+PLURAL negras=black+FEMININE+PLURAL | V3 cuelgan=hang | P3 sobre=over el=DEFINITE fogón=stove .
      clauses: 2=main 3=main
  questions:
    - ¿Por qué estaba disgustada la aprendiza? | Se le había quemado una salsa. | Había roto un plato. | Tom le había gritado.
    - ¿Quién había arruinado la vieja sartén? | Tom. | Omar. | Nina.

degrees:
  title: Cuestión de grado
  patterns:
    even-less-likely:
      name: Descartar algo aún menos probable
      shape: S no V O , y mucho menos …
      notes: let-alone-with(mucho_menos) repeat-left-out
    correcting-an-impression:
      name: Corregir una impresión equivocada
      shape:
        - lejos de V , S V
        - S no V tanto … como …
      notes: far-from-with(lejos_de) not-so-much-with(no_tanto_…_como) verb-form-after(lejos_de,INFINITIVE)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X apenas=barely | V sabe=know>can | Vb hervir=boil+INFINITIVE | O un=INDEFINITE huevo=egg , | L2 [ y=and ] mucho=let-alone@let-alone-with(mucho_menos) menos=let-alone+PART | V2 preparar=prepare+INFINITIVE | O2 una=INDEFINITE cena=dinner elaborada=elaborate+FEMININE .
      also:
        - Omar apenas sabe hervir un huevo, y mucho menos preparar una elaborada cena.
        - S V X Vb O , L2 V2 O2
        - Omar apenas sabe hervir un huevo, y menos preparar una cena elaborada.
      not: mucho menos > muy menos @word-for-this-sense(mucho,muy) / menos mucho @word-before-word(mucho,menos) / mucho menor @let-alone-with(mucho_menos)
    even-less-likely.2:
      say: X no=not | V tengo=have+i | O tiempo=time | L2 de=LINKER | V2 leer=read+INFINITIVE | O2 la=DEFINITE sinopsis=synopsis , | O2b [ y=and ] mucho_menos=let-alone@let-alone-with(mucho_menos) el=DEFINITE guion=screenplay entero=whole .
    even-less-likely.3:
      say: X no=not | V podemos=can+we | Vb permitirnos=afford+INFINITIVE | O un=INDEFINITE apartamento=apartment en=in las=DEFINITE afueras=suburb>suburban , | Ob [ y=and ] mucho=let-alone@let-alone-with(mucho_menos) menos=let-alone+PART una=INDEFINITE casa=house frente_al_mar=waterfront:frente_al_mar .
      also: no podemos permitirnos un apartamento en las afueras, y menos una casa frente al mar.
      not: mucho menos > mucha menos @word-never-changes(mucho) / muy menos @word-for-this-sense(mucho,muy) / menos mucho @word-before-word(mucho,menos)
    even-less-likely.4:
      say: S ni=not:ni [ siquiera=even:siquiera ] un=INDEFINITE profesional=professional-noun | V podría=can+CONDITIONAL | Vb trabajar=work+INFINITIVE | M con=with tal=such precisión=precision , | Sb@long-phrase-last [ y=and ] mucho_menos=let-alone@let-alone-with(mucho_menos) un=INDEFINITE aficionado=amateur .
      also: S , Sb , V Vb M
      not: podría > no podría @single-negative(ni_siquiera) / podrían @verb-agrees / podría de @word-not-needed(de)
    even-less-likely.5:
      say: T nunca=never | V mostró=show+PAST+he | O remordimiento=remorse , | L2 y=and mucho_menos=let-alone@let-alone-with(mucho_menos) | V2 se=REFLEXIVE disculpó=apologize+PAST | M2 por=for:por su=his imperdonable=inexcusable comportamiento=behavior .
      clauses: 2=main
      also:
        - nunca mostró remordimiento, y mucho menos se disculpó por su comportamiento imperdonable.
        - nunca mostró remordimiento, mucho menos se disculpó por su imperdonable comportamiento.
        - nunca mostró remordimiento, mucho menos se disculpó por su comportamiento imperdonable.
        - T V O M2 , L2 V2
    correcting-an-impression.1:
      say: L2 lejos=far-from@far-from-with(lejos_de) de=of | V2 ser=be+INFINITIVE | C2 hostiles=hostile+PLURAL , | S los=DEFINITE aldeanos=villager+PLURAL | O nos=we | V invitaron=invite+PAST | Vb a=LINKER compartir=share+INFINITIVE | Ob su=their comida=meal .
      also: S , L2 V2 C2 , O V Vb Ob / S O V Vb Ob , L2 V2 C2
      not: ser > siendo / eran / sean @verb-form-after(lejos_de,INFINITIVE)
    correcting-an-impression.2:
      say: S el=DEFINITE valor=value de=of este=this anillo=ring | X no=not | V es=be | C tanto=so-degree:tanto+much@not-so-much-with(no_tanto_…_como) económico=financial | Cb como=as sentimental=sentimental .
      also: S V X C Cb
      not: como > que / pero / de @fixed-pair(tanto,como)
    correcting-an-impression.3:
      say: L2 lejos=far-from@far-from-with(lejos_de) de=of | V2 ahorrar=save-economize+INFINITIVE | O2 tiempo=time , | S estos=this trámites=procedure+PLURAL burocráticos=bureaucratic+PLURAL | V complican=complicate | M enormemente=enormously | O nuestro=our trabajo=work-noun .
      also: (L2 V2 O2 , S / S , L2 V2 O2 ,) V (M O) / S V (M O) , L2 V2 O2
      not: de ahorrar > de ahorrando / de ahorran @verb-form-after(lejos_de,INFINITIVE) / ahorrar @word-needed(de)
    correcting-an-impression.4:
      say: S su=her éxito=success | X no=not | V se=REFLEXIVE debe=come:deberse | M tanto=so-degree:tanto+much@not-so-much-with(no_tanto_…_como) a=to la=DEFINITE suerte=luck | Mb como=as a=to un=INDEFINITE trabajo=work-noun concienzudo=conscientious .
      also:
        - S V X M Mb
        - su éxito no se debe tanto a la suerte como a un concienzudo trabajo.
    correcting-an-impression.5:
      say: L2 lejos=far-from@far-from-with(lejos_de) de=of | V2 ser=be+INFINITIVE | C2 superficial=superficial , | S su=your:su libro=book | V plantea=raise-question | O preguntas=question+PLURAL profundas=profound+FEMININE+PLURAL sobre=about la=DEFINITE injusticia=injustice .
      also:
        - S , L2 V2 C2 , V O / S V O , L2 V2 C2
        - lejos de ser superficial, su libro plantea profundas preguntas sobre la injusticia.
        - su libro, lejos de ser superficial, plantea profundas preguntas sobre la injusticia.
    story.1:
      say: T antes=before de=of su=her primera=first+FEMININE conferencia=lecture pública=public+FEMININE , | S Nina=nina | X no=not | V podía=can+IMPERFECT | Vb relajarse=relax+INFINITIVE , | L2 y=and mucho_menos=let-alone | V2 dormir=sleep+INFINITIVE .
    story.2:
      say: X no=not | E me=i | V da=give>be | O tanto=so-degree:tanto+much miedo=fear>afraid | S hablar=speak+INFINITIVE | Sb como=as las=DEFINITE preguntas=question+PLURAL de=of ese=that profesor=professor tan=so-degree excéntrico=eccentric .
    story.3:
      say: M para=for>to su=her consternación=dismay , | S el=DEFINITE profesor=professor | V frunció_el_ceño=frown+PAST | T durante=throughout toda=all la=DEFINITE conferencia=lecture | L2 y=and | T2 luego=then:luego | V2 levantó=raise:levantar+PAST | O2 la=DEFINITE mano=hand .
      clauses: 2=main
    story.4:
      say: L2 lejos=far-from de=of | V2 criticar=criticize+INFINITIVE | O2 su=her investigación=research , | O la=it | V calificó=call-name:calificar+PAST+he | C de=as:de perspicaz=insightful | L3 y=and | V3 se=REFLEXIVE ofreció=offer+PAST | V3b a=LINKER colaborar=collaborate+INFINITIVE .
      clauses: 3=main
    story.5:
      say: V había=PAST_PERFECT+he estado=PROGRESSIVE | Vb frunciendo_el_ceño=frown+GERUND | L2 solo=only porque=because | V2 había=PAST_PERFECT+he dejado=leave-behind+PARTICIPLE | O2 las=DEFINITE gafas=glasses | P2 en=on el=DEFINITE tren=train .
  questions:
    - ¿A qué se ofreció el profesor? | A trabajar con Nina. | A publicar su conferencia. | A corregir sus errores.
    - ¿Por qué fruncía el ceño el profesor? | No tenía sus gafas. | No oía bien. | Le dolía la cabeza.
