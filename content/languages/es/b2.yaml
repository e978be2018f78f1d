imagining:
  title: Imaginar
  patterns:
    unreal-condition:
      name: Imaginar una situación distinta
      shape:
        - si S V , S V
        - S V si S V
      notes: unreal-condition-with(si_tuviera) unreal-result-with(aprendería) past-form-for-unreal
      forms:
        - tener → si tuviera
        - ser → si fuera
        - aprender → aprendería
        - hacer → haría
    making-wishes:
      name: Expresar un deseo
      shape:
        - ojalá S V O
        - E gustaría que S V
      notes: wish-with(ojalá) verb-form-after(ojalá,SUBJUNCTIVE) past-form-for-unreal
      forms:
        - tengo → ojalá tuviera
        - puedes → ojalá pudieras
        - es → me gustaría que fuera
  sentences:
    unreal-condition.1:
      say: L2 si=if | V2 tuviera=have+PAST+SUBJUNCTIVE+i@unreal-condition-with(si_tuviera) | O2 más=more tiempo=time , | V aprendería=learn+CONDITIONAL+i@unreal-result-with(aprendería) | O otro=other idioma=language .
      also: V O L2 V2 O2
      not: tuviera > tendría / tenga / tendré @unreal-condition-with(si_tuviera)
    unreal-condition.2:
      say: ¿ O qué=what | V harías=do+CONDITIONAL+you@unreal-result-with(harías) | L2 si=if | V2 fueras=be+PAST+SUBJUNCTIVE+you@unreal-condition-with(si_fueras) | C2 millonario=millionaire ?
      also: L2 V2 C2 , ¿ O V
      not: fueras > serías / seas / serás @unreal-condition-with(si_fueras)
    unreal-condition.3:
      say: L2 si=if | S2 nuestros=our sueldos=salary+PLURAL | V2 fueran=be+PAST+SUBJUNCTIVE@unreal-condition-with(si_fueran) | C2 más=more altos=high+PLURAL , | V compraríamos=buy+CONDITIONAL+we@unreal-result-with(compraríamos) | O un=INDEFINITE apartamento=apartment más=more grande=big .
      also: V O L2 (S2 V2-C2) / L2 V2 C2 S2 , V O
    unreal-condition.4:
      say: S los=DEFINITE ciclistas=cyclist+PLURAL | V se=REFLEXIVE sentirían=feel:sentirse+CONDITIONAL@unreal-result-with(se_sentirían) | C más=more seguros=safe+PLURAL | L2 si=if | S2 este=this túnel=tunnel | V2 tuviera=have+PAST+SUBJUNCTIVE@past-form-for-unreal | O2 mejor=good:mejor+COMPARATIVE iluminación=lighting .
      also:
        - L2 S2 V2 O2 , S V C
        - S , L2 S2 V2 O2 , V C / L2 S2 V2 O2 , V C S
    unreal-condition.5:
      say: L2 si=if | S2 las=DEFINITE abejas=bee+PLURAL | V2 desaparecieran=disappear+PAST+SUBJUNCTIVE@unreal-condition-with(si_desaparecieran) , | S muchas=many+FEMININE especies=species de=of plantas=plant+PLURAL | X no=not | V sobrevivirían=survive+CONDITIONAL .
      also:
        - L2 V2 S2 , S X V / S X V L2 (S2 V2)
        - L2 (S2 V2) , X V S
      not: desaparecieran > desaparecerían / desaparezcan @unreal-condition-with(si_desaparecieran) / desapareciera @verb-agrees
    making-wishes.1:
      say: X@particle-first(ojalá) ojalá=wish:ojalá@wish-with(ojalá) | V tuviera=have+PAST+SUBJUNCTIVE+i@past-form-for-unreal | O más=more energía=energy | T por=in:por la=DEFINITE mañana=morning .
      also:
        - X (T V) O
        - X V T O / T , X V O
      not: tuviera > tenía / tendría / tuve @verb-form-after(ojalá,SUBJUNCTIVE)
    making-wishes.2:
      say: X@particle-first(ojalá) ojalá=wish:ojalá@wish-with(ojalá) | S mi=my compañera_de_cuarto=roommate+FEMININE | Xb no=not | V roncara=snore+PAST+SUBJUNCTIVE | M tan=so-degree fuerte=loudly .
      also: X Xb V M S
      not: roncara > roncaba / roncaría / ronca @verb-form-after(ojalá,SUBJUNCTIVE)
    making-wishes.3:
      say: E a=to Sara=sara | Eb le=she>sara | V gustaría=like+CONDITIONAL>wish@wish-with(le_gustaría_que) | L2 que=that-clause | S2 su=her horario=schedule en=at el=DEFINITE hospital=hospital | V2 fuera=be+PAST+SUBJUNCTIVE | C2 más=more flexible=flexible .
      clauses: 2=S
      also:
        - E Eb V L2 V2 C2 S2
        - a Sara le gustaría que su horario fuera más flexible en el hospital.
        - a Sara le gustaría que en el hospital su horario fuera más flexible.
        - Eb V E L2 S2 V2 C2
      not: fuera > era / sería / es @subjunctive-for-unreal
    making-wishes.4:
      say: X@particle-first(ojalá) ojalá=wish:ojalá@wish-with(ojalá) | V pudieras=can+PAST+SUBJUNCTIVE+you | Vb ver=see+INFINITIVE | O este=this arcoíris=rainbow | M con=with nosotros=we .
      also: X V Vb M O
    making-wishes.5:
      say: ¿ T a_veces=sometimes>ever | E le=you+POLITE | V gustaría=like+CONDITIONAL>wish@wish-with(le_gustaría) | Vb vivir=live+INFINITIVE | P en=in un=INDEFINITE barrio=neighborhood tranquilo=quiet de=of las=DEFINITE afueras=suburb ?
      also: E V T Vb P / E V Vb P T
    story.1:
      say: C cansado=tired y=and desanimado=gloomy , | S Tom=tom | V pela=peel | O papas=potato+PLURAL | P en=in su=his calurosa=hot:caluroso+FEMININE cocina=kitchen .
    story.2:
      say: X@particle-first(ojalá) ojalá=wish:ojalá | V tuviera=have+PAST+SUBJUNCTIVE+i | O un=INDEFINITE yate=yacht | M en_vez_de=instead-of un=INDEFINITE restaurante=restaurant .
    story.3:
      say: L2 si=if | V2 tuvieras=have+PAST+SUBJUNCTIVE+you | O2 un=INDEFINITE yate=yacht , ¿ | O qué=what | V harías=do+CONDITIONAL+you | T todo=all el=DEFINITE día=day ?
    story.4:
      say: V navegaría=sail+CONDITIONAL+i | P hasta=to:hasta una=INDEFINITE isla=island | L2 y=and | V2 cocinaría=cook+CONDITIONAL | O2 un=INDEFINITE guiso=stew de=of pescado=fish | R2 para=for la=DEFINITE gente=people del=of+DEFINITE pueblo=village>villager .
      clauses: 2=main
    story.5:
      say: ¡ X felicidades=congratulations , | V acabas=just:acabar_de+you | Vb de=LINKER abrir=open+INFINITIVE | O otro=other restaurante=restaurant !
  questions:
    - ¿Qué hace Tom mientras sueña despierto? | Pela papas. | Lava los platos. | Hornea pan.
    - ¿Qué haría Tom en la isla? | Cocinaría para la gente. | Dormiría en la playa. | Construiría una casa.

regrets:
  title: Arrepentimientos
  patterns:
    unreal-past:
      name: Imaginar un pasado distinto
      shape: si S hubiera V , S habría V
      notes: unreal-past-with(si_hubiera) unreal-result-with(habría) verb-form-after(haber,PARTICIPLE)
      forms:
        - salí → si hubiera salido
        - llegamos → habríamos llegado
    past-mistakes:
      name: Lo que se debería haber hecho
      shape: S debería haber Vb O
      notes: should-have-with(debería_haber) verb-form-after(haber,PARTICIPLE)
      forms:
        - leer → debería haber leído
        - gastar → no deberíamos haber gastado
  sentences:
    unreal-past.1:
      say: L2 si=if | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE+i@unreal-past-with(si_hubiera) salido=leave+PARTICIPLE | T2 antes=earlier>early , | V habría=PERFECT+CONDITIONAL+i@unreal-result-with(habría) alcanzado=catch-transport+PARTICIPLE | O el=DEFINITE tren=train .
      also: V O L2 V2 T2
      not: hubiera salido > habría salido / haya salido @unreal-past-with(si_hubiera) / hubiera salir @verb-form-after(haber,PARTICIPLE)
    unreal-past.2:
      say: L2 si=if | V2 hubieras=PAST_PERFECT+SUBJUNCTIVE+you@unreal-past-with(si_hubieras) seguido=follow+PARTICIPLE | O2 la=DEFINITE receta=recipe , | S los=DEFINITE panqueques=pancake+PLURAL | X no=not | V se=REFLEXIVE habrían=PERFECT+CONDITIONAL quemado=burn-intransitive+PARTICIPLE .
      also: L2 V2 O2 , X V S / (S X-V) L2 V2 O2
      not: hubieras > habrías / hayas / habrás @unreal-past-with(si_hubieras)
    unreal-past.3:
      say: V habríamos=PERFECT+CONDITIONAL+we@unreal-result-with(habríamos) llegado=arrive+PARTICIPLE | T antes=earlier>soon | L2 si=if | V2 hubiéramos=PAST_PERFECT+SUBJUNCTIVE+we@unreal-past-with(si_hubiéramos) elegido=choose+PARTICIPLE | O2 otra=other ruta=route .
      also: L2 V2 O2 , V T
      not: hubiéramos elegido > habríamos elegido / hayamos elegido @unreal-past-with(si_hubiéramos) / hubiéramos elegida @word-never-changes(elegido)
    unreal-past.4:
      say: L2 si=if | S2 el=DEFINITE helicóptero=helicopter | X2 no=not | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(si_hubiera) llegado=arrive+PARTICIPLE>come , | S los=DEFINITE marineros=sailor+PLURAL | V se=REFLEXIVE habrían=PERFECT+CONDITIONAL ahogado=drown+PARTICIPLE .
      also: L2 (S2 X2-V2) , (S V) / (S V) L2 (S2 X2-V2)
    unreal-past.5:
      say: ¿ V habría=PERFECT+CONDITIONAL+she@unreal-result-with(habría) renunciado=resign+PARTICIPLE | L2 si=if | S2 su=her empleador=employer | R2 le=she | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(si_hubiera) pagado=pay+PARTICIPLE | O2 más=more ?
      also:
        - L2 S2 R2 V2 O2 , ¿ V
        - V L2 R2 V2 O2 S2
    past-mistakes.1:
      say: V debería=should+CONDITIONAL+i@should-have-with(debería_haber) | Vb haber=PERFECT leído=read+PARTICIPLE | O el=DEFINITE contrato=contract | M con=with más=more atención=attention>carefully .
      also: V Vb M O
      not: haber leído > he leído / tener leer @should-have-with(debería_haber) / haber leer @verb-form-after(haber,PARTICIPLE)
    past-mistakes.2:
      say: V debería=should+CONDITIONAL+you@should-have-with(debería_haber) | Vb haber=PERFECT consultado=consult+PARTICIPLE | O a=OBJECT un=INDEFINITE médico=doctor | L2 antes=before de=of | V2 tomar=take-medicine+INFINITIVE | O2 este=this medicamento=medication .
      also: L2 V2 O2 , V Vb O
    past-mistakes.3:
      say: X no=not | V deberíamos=should+CONDITIONAL+we@should-have-with(deberíamos_haber) | Vb haber=PERFECT gastado=spend+PARTICIPLE | O todos=all nuestros=our ahorros=savings | M en=on muebles=furniture .
      also: X V Vb M O
      not: haber gastado > hemos gastado @one-verb-changes / gastado @word-needed(haber) / haber gastados @word-never-changes(gastado)
    past-mistakes.4:
      say: S el=DEFINITE fabricante=manufacturer | V debería=should+CONDITIONAL@should-have-with(debería_haber) | Vb haber=PERFECT advertido=warn+PARTICIPLE | O a=OBJECT los=DEFINITE clientes=customer+PLURAL | M sobre=about los=DEFINITE cables=cable+PLURAL defectuosos=faulty+PLURAL .
      also: S V Vb M O
    past-mistakes.5:
      say: ¿ V debería=should+CONDITIONAL+i@should-have-with(debería_haber) | Vb haber=PERFECT respondido=respond+PARTICIPLE | O a=to sus=her críticas=criticism+PLURAL | M con=with más=more calma=calmly ?
      also: V Vb M O
      not: haber respondido > he respondido @one-verb-changes / respondido @word-needed(haber) / haber responder @verb-form-after(haber,PARTICIPLE)
    story.1:
      say: S el=DEFINITE señor_Silva=mr-silva | V vuelve=return | P de=from un=INDEFINITE largo=long viaje=trip | L2 y=and | V2 encuentra=find | O2 su=his jardín=garden | C2 lleno=full de=of maleza=weed .
      clauses: 2=main
    story.2:
      say: X lo_siento=sorry:lo_siento , | Xb no=not | V debería=should+CONDITIONAL+i | Vb haber=PERFECT descuidado=neglect+PARTICIPLE | O su=your:su jardín=garden .
    story.3:
      say: T entonces=then | V descubren=discover+they | O una=INDEFINITE calabaza=pumpkin enorme=enormous | P detrás=behind del=of+DEFINITE seto=hedge .
    story.4:
      say: L2 si=if | S2 yo=i | V2 hubiera=PAST_PERFECT+SUBJUNCTIVE estado=be:estar+PARTICIPLE | P2 aquí=here , | V habría=PERFECT+CONDITIONAL+i arrancado=remove:arrancar+PARTICIPLE | O esta=this planta=plant | M junto=together con=with la=DEFINITE maleza=weed .
    story.5:
      say: S la=DEFINITE calabaza=pumpkin | V gana=win | O un=INDEFINITE premio=prize , | L2 y=and | T2 ahora=now | S2 Omar=omar | V2 se=REFLEXIVE>self declara=call-name:declarar | C2 jardinero=gardener | M2 con_orgullo=proudly .
      clauses: 2=main
  questions:
    - ¿Dónde crece la calabaza? | Detrás del seto. | Junto al portón. | Debajo de un banco.
    - ¿Por qué sobrevivió la planta de calabaza? | Omar descuidó el jardín. | Omar la regaba a diario. | El señor Silva la cubrió.

getting-things-done:
  title: Encargos y permisos
  patterns:
    having-things-done:
      name: Encargar que se haga algo
      shape: S mandó Vb O
      notes: have-done-with(mandar) verb-form-after(mandar,INFINITIVE)
      forms:
        - reparé → mandé reparar
        - imprimió → mandó imprimir
    making-and-letting:
      name: Hacer o dejar que alguien actúe
      shape:
        - S me hace Vb O
        - S me deja Vb O
        - S deja que S V
      notes: causative-with(hacer) permission-with(dejar) verb-form-after(dejar_que,SUBJUNCTIVE)
      forms:
        - cambiamos → nos hizo cambiar
        - muerde → no dejes que muerda
  sentences:
    having-things-done.1:
      say: V mandé=CAUSATIVE+PAST+i@have-done-with(mandar) | Vb reparar=repair+INFINITIVE | O mi=my portátil=laptop | P en=at una=INDEFINITE tienda=store cerca=near del=of+DEFINITE mercado=market .
      also: P V Vb O
      not: mandé reparar > mandé reparé @one-verb-changes / tuve reparar @have-done-with(mandar) / mandé reparando @verb-form-after(mandar,INFINITIVE)
    having-things-done.2:
      say: T la=DEFINITE próxima=next+FEMININE semana=week | R nos=we | V pintarán=paint+FUTURE@have-done-with(nos_pintarán) | O el=DEFINITE techo=ceiling de=of la=DEFINITE cocina=kitchen .
      also:
        - R V (O T)
        - la semana próxima nos pintarán el techo de la cocina.
        - nos pintarán el techo de la cocina la semana próxima.
        - nos pintarán la semana próxima el techo de la cocina.
    having-things-done.3:
      say: ¿ P dónde=where | V puedo=can+i | Vb mandar=CAUSATIVE@have-done-with(mandar) traducir=translate+INFINITIVE | O mi=my diploma=diploma | M al=into:a+DEFINITE inglés=english ?
      also: P V Vb M O
      not: mandar traducir > mando traducir / mandar traduzco @one-verb-changes / tener traducir @have-done-with(mandar)
    having-things-done.4:
      say: V debería=should+CONDITIONAL+you | Vb mandar=CAUSATIVE@have-done-with(mandar) limpiar=clean-verb+INFINITIVE | O la=DEFINITE chimenea=chimney | T antes=before del=of+DEFINITE invierno=winter .
      also: T V Vb O / V Vb T O
    having-things-done.5:
      say: S la=DEFINITE señora_Novak=ms-novak | V mandó=CAUSATIVE+PAST@have-done-with(mandar) | Vb imprimir=print+INFINITIVE | O folletos=brochure+PLURAL nuevos=new+PLURAL | M para=for el=DEFINITE congreso=conference .
      also:
        - M , S V Vb O
        - la señora Novak mandó imprimir nuevos folletos para el congreso.
        - para el congreso, la señora Novak mandó imprimir nuevos folletos.
      not: imprimir > imprimió @one-verb-changes / de imprimir @word-not-needed(de) / que imprimir @word-not-needed(que)
    making-and-letting.1:
      say: S el=DEFINITE cliente=client | O nos=we | V hizo=make+PAST+CAUSATIVE@causative-with(hacer) | Vb cambiar=change+INFINITIVE | Ob el=DEFINITE diseño=design | T tres=three veces=time-occasion+PLURAL .
      also: S O V Vb T Ob / T O V Vb Ob S / T S O V Vb Ob
      not: cambiar > a cambiar @word-not-needed(a) / cambiamos @one-verb-changes / cambiando @verb-form-after(hacer,INFINITIVE)
    making-and-letting.2:
      say: S mi=my casera=landlady | O me=i | V deja=let@permission-with(dejar) | Vb guardar=keep-store+INFINITIVE | Ob la=DEFINITE bicicleta=bicycle | P en=in el=DEFINITE sótano=cellar .
      also:
        - S O V Vb P Ob
        - la casera me deja guardar mi bicicleta en el sótano.
      not: guardar > de guardar @word-not-needed(de) / a guardar @word-not-needed(a) / guardo @one-verb-changes
    making-and-letting.3:
      say: S esta=this melodía=melody | T siempre=always | O me=i | V hace=make+CAUSATIVE@causative-with(hacer) | Vb pensar=think+INFINITIVE | Ob en=about:en@verb-takes-preposition(pensar,en) mi=my esposa=wife .
      also: (S O V (T Vb) / T S O V Vb) Ob / S O V Vb Ob T
    making-and-letting.4:
      say: X por_favor=please , | Xb no=not | V dejes=let+IMPERATIVE@permission-with(dejar) | L2 que=that-clause | S2 tu=your perro=dog | V2 muerda=chew:morder+SUBJUNCTIVE | O2 la=DEFINITE alfombra=rug .
      clauses: 2=O
      also: Xb V L2 S2 V2 O2 , X / Xb V , X , L2 S2 V2 O2
      not: muerda > muerde / morderá / mordiendo @verb-form-after(dejar_que,SUBJUNCTIVE)
    making-and-letting.5:
      say: T ayer=yesterday | S Sara=sara y=and Omar=omar | V dejaron=let+PAST@permission-with(dejar) | L2 que=that-clause | S2 su=their hija=daughter | V2 decorara=decorate+PAST+SUBJUNCTIVE | O2 el=DEFINITE pastel=cake .
      clauses: 2=O
      also:
        - S (T V) L2 S2 V2 O2 / S V L2 S2 V2 O2 T
        - ayer Omar y Sara dejaron que su hija decorara el pastel.
        - S V L2 S2 V2 T O2
        - Omar y Sara dejaron que su hija decorara el pastel ayer.
        - Omar y Sara dejaron ayer que su hija decorara el pastel.
    story.1:
      say: S Omar=omar | V manda=CAUSATIVE | Vb limpiar=clean-verb+INFINITIVE | O su=his único=only-adj traje=suit | M para=for el=DEFINITE concierto=concert de=of la=DEFINITE escuela=school .
    story.2:
      say: L2 antes=before de=of | V2 salir=leave+INFINITIVE , | V deja=let+he | L3 que=that-clause | S3 su=his hija=daughter | V3 coma=eat+SUBJUNCTIVE | O3 cerezas=cherry+PLURAL | P3 en=on su=his regazo=lap .
      clauses: 3=O
    story.3:
      say: E le=he | V aparece=appear | S una=INDEFINITE mancha=stain roja=red+FEMININE | P en=on la=DEFINITE chaqueta=jacket , | L2 y=and | S2 Sara=sara | O2 lo=he | V2 hace=make+CAUSATIVE | V2b quedarse=stay+INFINITIVE>stand | C2 quieto=still-motionless .
      clauses: 2=main
    story.4:
      say: M con_calma=calmly , | V prende=pin-verb+she | O un=INDEFINITE tulipán=tulip | P sobre=over la=DEFINITE mancha=stain .
    story.5:
      say: P en=at el=DEFINITE concierto=concert , | S sus=his colegas=colleague+PLURAL | V dicen=say | L2 que=that-clause | T2 nunca=never | O2 lo=he | V2 han=PERFECT visto=see+PARTICIPLE>look-seem | C2 tan=so-degree elegante=elegant .
      clauses: 2=O
  questions:
    - ¿De qué es la mancha? | De cerezas. | De sopa de tomate. | De pintura roja.
    - ¿Cómo resuelve Sara el problema? | Tapa la mancha. | Lava la chaqueta. | Pide prestado un traje.

cause-and-effect:
  title: Causa y efecto
  patterns:
    degree-and-result:
      name: Decir hasta dónde llega el efecto
      shape:
        - S V tan C que S V
        - V tantos … que S V
      notes: degree-result-with(tan) fixed-pair(tan,que)
      forms:
        - salada → tan salada que
        - seguridad → tanta seguridad que
        - candidatos → tantos candidatos que
    growing-together:
      name: Dos cosas que cambian a la par
      shape:
        - cuanto más V , más V
        - cuanto menos V , menos V
      notes: the-more-with(cuanto_más,más) comparison-first
      forms:
        - grande → cuanto mayor
        - poco → cuanto menos
  sentences:
    degree-and-result.1:
      say: S la=DEFINITE sopa=soup | V estaba=be:estar+IMPERFECT | C tan=so-degree@degree-result-with(tan) salada=salty+FEMININE | L2 que=that-clause | S2 nadie=nobody | V2 pudo=can+PAST | V2b comer=eat+INFINITIVE | O2 ~la=it .
      also:
        - V C S L2 S2 V2 V2b O2 / C V S L2 S2 V2 V2b O2
        - la sopa estaba tan salada que nadie la pudo comer.
        - estaba tan salada la sopa que nadie la pudo comer.
      not: tan > tanto @word-for-this-sense(tan,tanto) / tanta @word-for-this-sense(tan,tanta) / muy @fixed-pair(tan,que)
    degree-and-result.2:
      say: S la=DEFINITE niebla=fog | V era=be+IMPERFECT | C tan=so-degree@degree-result-with(tan) densa=dense+FEMININE | L2 que=that-clause | X2 no=not | V2 podíamos=can+IMPERFECT+we | V2b ver=see+INFINITIVE | O2 el=DEFINITE puente=bridge .
      also: (V C) S L2 X2 V2 V2b O2
    degree-and-result.3:
      say: V habló=speak+PAST+she | M con=with tanta=so-degree:tanto@degree-result-with(tanta) seguridad=confidently | L2 que=that-clause | S2 los=DEFINITE inversores=investor+PLURAL | V2 creyeron=believe+PAST | O2 cada=every palabra=word .
      also: M V L2 S2 V2 O2
      not: tanta > tan @word-for-this-sense(tanta,tan) / tanto @word-agrees-with(tanta,seguridad) / mucha @fixed-pair(tanta,que)
    degree-and-result.4:
      say: V fue=be+PAST | C un=INDEFINITE día=day tan=such:tan@degree-result-with(tan) agotador=exhausting | L2 que=that-clause | V2 me=REFLEXIVE dormí=fall-asleep+PAST+i | T2 durante=during la=DEFINITE cena=dinner .
      also: V C L2 T2 V2
    degree-and-result.5:
      say: V había=exist+IMPERFECT | O tantos=so-degree:tanto+many@degree-result-with(tantos) candidatos=candidate+PLURAL | L2 que=that-clause | S2 las=DEFINITE entrevistas=job-interview+PLURAL | V2 duraron=last-verb+PAST | T2 toda=all la=DEFINITE semana=week .
      also: O V L2 S2 V2 T2
      not: tantos > tan muchos / tan @word-for-this-sense(tantos,tan) / tantas @word-agrees-with(tantos,candidatos)
    growing-together.1:
      say: M2@comparison-first cuanto=as:cuanto@the-more-with(cuanto_más,más) más=more | V2@verb-after-opener practico=practice-verb+i , | M@comparison-first con=with más=more seguridad=confidently | V@verb-after-focus hablo=speak+i .
      also: V M M2 V2 / M2 V2 , V M
      not: cuanto más > el más / lo más @the-more-with(cuanto_más,más) / más cuanto @word-before-word(cuanto,más)
    growing-together.2:
      say: C2@comparison-first cuanto=as:cuanto@the-more-with(cuanto_mayor,más) mayor=big:mayor+COMPARATIVE | V2 es=be | S2 el=DEFINITE préstamo=loan , | C@comparison-first más=more altos=high+PLURAL | V son=be | S los=DEFINITE pagos=payment+PLURAL mensuales=monthly+PLURAL .
      also: S V C C2 V2 S2 / C2 V2 S2 , S V C
      not: cuanto mayor > lo mayor @the-more-with(cuanto_mayor,más) / cuanto más mayor @word-not-needed(más) / cuánto mayor @word-for-this-sense(cuanto,cuánto)
    growing-together.3:
      say: M2@comparison-first cuanto=as:cuanto@the-more-with(cuanto_más,más) más=more | V2 se=REFLEXIVE frote=rub+SUBJUNCTIVE+you@subjunctive-for-future(cuanto_más) | O2 los=DEFINITE ojos=eye+PLURAL , | M@comparison-first más=more | E le=you+POLITE | V picarán=itch+FUTURE+they .
      also:
        - E V M M2 V2 O2 / M2 V2 , M E V O2
        - M2 V2 O2 , E V M
    growing-together.4:
      say: O2@comparison-first cuanto=as:cuanto@the-more-with(cuanto_menos,menos) menos=less plástico=plastic | V2 usamos=use+we , | M@comparison-first menos=less | V dañamos=harm-verb:dañar+we | O el=DEFINITE medio_ambiente=environment .
      also: V M O O2 V2 / O2 V2 , V M O
      not: cuanto menos > el menos / lo menos @the-more-with(cuanto_menos,menos) / cuanta menos @word-agrees-with(cuanto,plástico)
    growing-together.5:
      say: T2@comparison-first cuanto=as:cuanto@the-more-with(cuanto_más,más) más=more>long-time | V2 duraba=last-verb+IMPERFECT | S2 la=DEFINITE sequía=drought , | C@comparison-first más=more caro=expensive | V se=REFLEXIVE volvía=become+IMPERFECT | S el=DEFINITE trigo=wheat .
      also: S V C T2 V2 S2 / T2 V2 S2 , S V C
    story.1:
      say: S el=DEFINITE gato=cat del=of+DEFINITE señor_Silva=mr-silva | V trepa=climb:trepar | M tan=so-degree alto=high-adv | P por=up:por un=INDEFINITE pino=pine-tree | L2 que=that-clause | S2 nadie=nobody | V2 puede=can | V2b alcanzar=reach:alcanzar+INFINITIVE | O2 ~lo=it .
    story.2:
      say: M2@comparison-first cuanto=as:cuanto más=more fuerte=loudly | V2 gritan=shout | S2 los=DEFINITE vecinos=neighbor+PLURAL , | M@comparison-first más=more lejos=far | V@verb-after-focus se=REFLEXIVE arrastra=crawl | P por=along:por la=DEFINITE rama=branch .
    story.3:
      say: S Leo=leo | V se=REFLEXIVE sube=climb:subirse | P al=to+DEFINITE árbol=tree , | L2 pero=but | V2 se=REFLEXIVE asusta=scared:asustarse+become | M2 tanto=so-degree:tanto | L3 que=that-clause | X3 no=not | V3 puede=can+he | V3b moverse=move+INFINITIVE .
      clauses: 2=main 3=under-2
    story.4:
      say: S el=DEFINITE gato=cat | V bosteza=yawn , | R2 le=he | V2 pasa=pass>step-verb | P2 por_encima=over:por_encima | L3 y=and | V3 baja=descend | V3b a=to cenar=dine+INFINITIVE>dinner .
      clauses: 2=main 3=main
    story.5:
      say: S el=DEFINITE señor_Silva=mr-silva | V trae=bring | O una=INDEFINITE escalera=ladder | L2 y=and | V2 promete=promise | X3 no=not | V3 contárselo=tell:contar+INFINITIVE+it | R3 a=to ningún=none>any periodista=journalist .
      clauses: 2=main 3=O2
  questions:
    - ¿Por qué deja de moverse Leo? | Tiene miedo. | Está herido. | Se le ha enganchado el abrigo.
    - ¿Quién necesita la escalera al final? | Leo. | El gato. | El hijo de un vecino.

in-what-order:
  title: En qué orden
  patterns:
    earlier-past:
      name: Lo que había pasado antes
      shape: cuando S V , S ya había V
      notes: earlier-past-with(había) auxiliary-forms-tense(haber,PAST\_PERFECT) verbs-together
      forms:
        - haber → había, habías, había, habíamos, habían
        - cerrar → había cerrado
    time-limits:
      name: Decir cuándo empieza o termina algo
      shape:
        - S V en cuanto V S
        - S V hasta que S V
      notes: as-soon-as-with(en_cuanto) until-with(hasta_que) subjunctive-for-future(en_cuanto)
      forms:
        - en cuanto terminó → en cuanto termine
        - hasta que recibimos → hasta que recibamos
  sentences:
    earlier-past.1:
      say: L2 cuando=when-link | V2 llegué=reach+PAST+i | P2 a=to la=DEFINITE embajada=embassy , | T ya=already | V@earlier-past-with(había_cerrado) había=PAST_PERFECT@auxiliary-forms-tense(haber,PAST\_PERFECT) cerrado=close+PARTICIPLE .
      also:
        - L2 V2 P2 , V T / (T V) L2 V2 P2
        - cuando llegué, la embajada ya había cerrado.
        - la embajada ya había cerrado cuando llegué.
      not: había cerrado > ha cerrado @earlier-past-with(había_cerrado) / había cerrada @word-never-changes(cerrado) / había cerrar @verb-form-after(haber,PARTICIPLE)
    earlier-past.2:
      say: S Mia=mia | V se=REFLEXIVE dio_cuenta=realize+PAST | L2 de=LINKER@verb-takes-preposition(darse_cuenta,de) que=that-clause | V2 había=PAST_PERFECT+she@earlier-past-with(había) malinterpretado=misunderstand+PARTICIPLE | O2 la=DEFINITE pregunta=question del=of+DEFINITE cliente=client .
      clauses: 2=O
    earlier-past.3:
      say: L2 cuando=when-link | V2 llegó=arrive+PAST | S2 el=DEFINITE plomero=plumber , | T ya=already | V habíamos=PAST_PERFECT+we@earlier-past-with(habíamos_arreglado) arreglado=fix+PARTICIPLE | O la=DEFINITE fuga=leak-noun .
      also: L2 (V2 S2) , (T V) O / (T V) O L2 (V2 S2)
      not: habíamos arreglado > hemos arreglado @earlier-past-with(habíamos_arreglado) / éramos arreglado @auxiliary-forms-tense(haber,PAST\_PERFECT) / habíamos arreglada @word-never-changes(arreglado)
    earlier-past.4:
      say: ¿ V habías=PAST_PERFECT+you@earlier-past-with(habías_usado) usado=use+PARTICIPLE | T alguna_vez=ever | O un=INDEFINITE microscopio=microscope | L2 antes=before de=of | V2 empezar=start+INFINITIVE | V2b a=LINKER estudiar=study+INFINITIVE | O2 biología=biology ?
      also:
        - (T V O / V O T) L2 V2 V2b O2
        - L2 V2 V2b O2 , ¿ (T V O / V (T O))
    earlier-past.5:
      say: S los=DEFINITE pasajeros=passenger+PLURAL | V estaban=be:estar+IMPERFECT | C furiosos=furious+PLURAL | L2 porque=because | S2 sus=their pertenencias=belongings | V2 habían=PAST_PERFECT@earlier-past-with(habían_desaparecido) desaparecido=vanish+PARTICIPLE .
      also: S V C L2 V2 S2 / L2 (S2 V2) , S V C
      not: habían desaparecido > habían desaparecidas @word-never-changes(desaparecido) / había desaparecido @verb-agrees / eran desaparecido @auxiliary-forms-tense(haber,PAST\_PERFECT)
    time-limits.1:
      say: O te=you | V llamaré=call+FUTURE+i | L2 en_cuanto=as-soon-as@as-soon-as-with(en_cuanto) | V2 termine=end-verb+SUBJUNCTIVE | S2 el=DEFINITE seminario=seminar .
      also: O V L2 S2 V2 / L2 (V2 S2) , O V
      not: termine > terminará / termina / terminar @subjunctive-for-future(en_cuanto)
    time-limits.2:
      say: V revuelve=stir+IMPERATIVE | O la=DEFINITE mezcla=mixture | M suavemente=gently | L2 hasta=until@until-with(hasta_que) que=that-clause | V2 quede=become:quedar+SUBJUNCTIVE | C2 homogénea=smooth+FEMININE .
      also: (V M) O L2 V2 C2 / V M L2 (O V2-C2)
      not: quede > queda / quedará / quedar @subjunctive-for-future(hasta_que)
    time-limits.3:
      say: L2 en_cuanto=as-soon-as@as-soon-as-with(en_cuanto) | V2 apareció=appear+PAST | S2 la=DEFINITE directora=conductor+FEMININE , | S el=DEFINITE público=audience | V comenzó=begin+PAST | Vb a=LINKER aplaudir=clap+INFINITIVE .
      also: L2 S2 V2 , S V Vb / S V Vb L2 (V2 S2)
    time-limits.4:
      say: X no=not | V podemos=can+we | Vb empezar=start+INFINITIVE | O el=DEFINITE proyecto=project | L2 hasta=until@until-with(hasta_que) que=that-clause | V2 recibamos=receive+SUBJUNCTIVE+we | O2 el=DEFINITE pago=payment .
      also: L2 V2 O2 , X V Vb O
      not: que recibamos > recibamos @word-needed(que) / que recibiremos / que recibiríamos @subjunctive-for-future(hasta_que)
    time-limits.5:
      say: S los=DEFINITE peatones=pedestrian+PLURAL | V esperaron=wait+PAST | M pacientemente=patiently | L2 hasta=until@until-with(hasta_que) que=that-clause | S2 el=DEFINITE semáforo=traffic-light | V2 se=REFLEXIVE puso=become:ponerse+PAST | C2 [ en=in ] verde=green .
      also: S (V M) L2 (S2 V2-C2) / L2 S2 V2 C2 , S V M / M , S V L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V trabajó=work+PAST | O en=on su=her tesis=thesis | L2 hasta=until que=that-clause , | T2 al=at:a+DEFINITE amanecer=dawn , | S2 su=her portátil=laptop | V2 se=REFLEXIVE averió=break-down+PAST | M2 de_repente=suddenly .
    story.2:
      say: T nunca=never | V había=PAST_PERFECT+she hecho=make+PARTICIPLE | O una=INDEFINITE copia_de_seguridad=backup , | L2 así_que=so | V2 llamó=call+PAST+she | O2 a=OBJECT Tom=tom | M2 entre=among>in lágrimas=tear+PLURAL .
      clauses: 2=main
    story.3:
      say: L2 en_cuanto=as-soon-as | V2 oyó=hear+PAST+he | O2 la=DEFINITE noticia=news , | S él=he | R le=she | V llevó=bring:llevar+PAST | O una=INDEFINITE copia=copy impresa=print+PARTICIPLE+FEMININE .
    story.4:
      say: S ella=she | V había=PAST_PERFECT olvidado=forget+PARTICIPLE | L2 que=that-clause | R2 le=he | V2 había=PAST_PERFECT+she enviado=send+PARTICIPLE | O2 un=INDEFINITE borrador=draft | T2 el=DEFINITE domingo=sunday .
      clauses: 2=O
    story.5:
      say: X no=not | V entendí=understand+PAST+i | O nada=nothing , ¡ | L2 pero=but | R2 se=they>customer | O2 lo=it | V2 he=PERFECT+i estado=PROGRESSIVE | V2b mostrando=show+GERUND | M2 con_orgullo=proudly | R2b a=to todos=all>every los=DEFINITE clientes=customer+PLURAL !
      clauses: 2=main
  questions:
    - ¿Qué había olvidado Nina? | Que Tom tenía un borrador. | Su contraseña. | La fecha de su examen.
    - ¿Qué ha estado haciendo Tom con la tesis? | Mostrársela a los clientes. | Corregir sus errores. | Anotar recetas en ella.

making-a-case:
  title: Argumentar
  patterns:
    adding-a-point:
      name: Añadir un argumento de más peso
      shape:
        - S no solo V C , sino también …
        - S no solo V O , sino que también V O
      notes: not-only-with(no_solo,sino_también) word-for-this-sense(sino,pero)
    one-or-none:
      name: Una de dos, o ninguna
      shape:
        - o … o …
        - no V ni … ni …
        - ni … ni … V
      notes: either-or-with(o) neither-nor-with(ni)
  sentences:
    adding-a-point.1:
      say: S este=this apartamento=apartment | X no=not solo=only@not-only-with(no_solo,sino_también) | V es=be | C acogedor=cozy , | Cb sino=but-rather>but [ también=also ] asequible=affordable .
      also:
        - S V X C , Cb
        - este apartamento no es solo acogedor, sino también asequible.
        - este apartamento no solo es acogedor, sino asequible también.
      not: sino > pero @word-for-this-sense(sino,pero) / y @fixed-pair(no_solo,sino) / si_no @word-for-this-sense(sino,si_no)
    adding-a-point.2:
      say: S la=DEFINITE energía=energy solar=solar | X no=not solo=only@not-only-with(no_solo,sino_también) | V es=be | C más=more limpia=clean+FEMININE | M@standard-after-adjective que=than el=DEFINITE carbón=coal , | Cb sino=but-rather>but [ también=also ] más=more barata=cheap+FEMININE .
      also:
        - S (X V) (C M , Cb / C , Cb M)
        - la energía solar no es solo más limpia que el carbón, sino también más barata.
        - la energía solar no es solo más limpia, sino también más barata que el carbón.
    adding-a-point.3:
      say: S [ usted=you:usted+POLITE ] | X no=not solo=only | V identificó=identify+PAST | O el=DEFINITE problema=problem , | L2 sino=but-rather>but@not-only-with(no_solo,sino_que) que=that-clause | X2 [ también=also ] | V2 encontró=find+PAST | O2 una=INDEFINITE solución=solution .
      clauses: 2=main
      also:
        - (S X V / X V S) O , L2 (X2 V2) O2
        - usted no solo identificó el problema, también encontró una solución.
      not: sino que > pero que @word-for-this-sense(sino,pero) / que @fixed-pair(no_solo,sino_que) / si_no que @word-for-this-sense(sino,si_no)
    adding-a-point.4:
      say: S las=DEFINITE vacunas=vaccine+PLURAL | X no=not solo=only@not-only-with(no_solo,sino_también) | V protegen=protect | O a=OBJECT nuestros=our hijos=child:el_hijo+PLURAL , | Ob sino=but-rather>but [ también=also ] a=OBJECT toda=all>whole la=DEFINITE comunidad=community .
      also:
        - S V X O , Ob
        - las vacunas no protegen solo a nuestros hijos, sino también a toda la comunidad.
    adding-a-point.5:
      say: S [ ella=she ] | X no=not solo=only@not-only-with(no_solo,sino_también) | V es=be | C mi=my colega=colleague , | Cb sino=but-rather>but [ también=also ] mi=my mejor=good:mejor+SUPERLATIVE>close-adj amiga=friend+FEMININE .
      also:
        - S V X C , Cb
        - ella no es solo mi colega, sino también mi mejor amiga.
      not: no solo > no sola @word-never-changes(solo) / solo no @word-before-word(no,solo) / solo @fixed-pair(no_solo,sino)
    one-or-none.1:
      say: V podemos=can+we | Vb aplazar=postpone+INFINITIVE | O el=DEFINITE congreso=conference | L2 o=or@either-or-with(o) | V2 celebrar=hold-event+INFINITIVE | O2 ~lo=it | M2 en_línea=online .
      clauses: 2=main
      also: podemos celebrar el congreso en línea o aplazarlo.
    one-or-none.2:
      say: X no=not | V tengo=have+i | O ni=neither tiempo=time | Ob ni=nor@neither-nor-with(ni) energía=energy | M para=for una=INDEFINITE discusión=argument-quarrel .
      also:
        - M X V O Ob
        - no tengo tiempo ni energía para una discusión.
        - no tengo energía ni tiempo para una discusión.
        - no tengo ni energía ni tiempo para una discusión.
        - ni tengo tiempo ni energía para una discusión.
        - para una discusión no tengo tiempo ni energía.
      not: ni energía > no energía / y energía / o energía @neither-nor-with(ni)
    one-or-none.3:
      say: V puede=can+you | Vb presentar=submit+INFINITIVE | O su=your:su solicitud=application | M en_línea=online | Mb o=or@either-or-with(o) en_persona=in-person .
      also:
        - puede presentar su solicitud en persona o en línea.
        - V Vb M Mb O
    one-or-none.4:
      say: S ni=neither@neither-nor-with(ni) el=DEFINITE vendedor=seller ni=nor el=DEFINITE fabricante=manufacturer | V respondieron=answer:responder+PAST | O [ a=to ] mi=my queja=complaint .
      also:
        - ni el fabricante ni el vendedor respondieron a mi queja.
        - ni el vendedor ni tampoco el fabricante respondieron a mi queja.
      not: ni el fabricante > o el fabricante / y el fabricante / tampoco el fabricante @neither-nor-with(ni)
    one-or-none.5:
      say: L@linker-first o=either@either-or-with(o) | S este=this termómetro=thermometer | V está=be:estar | C defectuoso=faulty | L2 o=or | V2 tienes=have+you | O2 fiebre=fever alta=high+FEMININE .
      clauses: 2=main
      also:
        - L V2 O2 L2 S V C / L V C S L2 V2 O2
        - este termómetro está defectuoso o tienes fiebre alta.
        - tienes fiebre alta o este termómetro está defectuoso.
      not: o tienes > ni tienes / sino tienes @either-or-with(o) / u tienes @form-by-next-sound(o)
    story.1:
      say: S el=DEFINITE nuevo=new postre=dessert de=of Tom=tom | X no=not solo=only | V lleva=contain:llevar | O duraznos=peach+PLURAL , | Ob sino=but-rather>but también=also aceitunas=olive+PLURAL .
    story.2:
      say: S ni=neither Mia=mia ni=nor Leo=leo | V pueden=can | Vb comer=eat+INFINITIVE | O más=more de=than:de una=one cucharada=spoonful .
    story.3:
      say: X francamente=frankly , | L@linker-first o=either | V cambias=change+you | O la=DEFINITE receta=recipe | L2 o=or | V2 te=REFLEXIVE buscas=look-for+you>find | O2 amigos=friend+PLURAL más=more valientes=brave+PLURAL .
      clauses: 2=main
    story.4:
      say: C algo=somewhat>slightly ofendido=offended , | S Tom=tom | V añade=add | O un_poco=a-little>some de=of vinagre=vinegar | L2 y=and | V2 sirve=serve | O2 el=DEFINITE postre=dessert | C2 como=as ensalada=salad .
      clauses: 2=main
    story.5:
      say: S sus=his amigos=friend+PLURAL | V se=REFLEXIVE lo=it comen=eat | O todo=everything | L2 y=and | O2 lo=he | V2 llaman=call-name | C2 genio=genius .
      clauses: 2=main
  questions:
    - ¿Qué le añade Tom al plato? | Vinagre. | Miel. | Crema.
    - ¿Qué les parece la ensalada a Mia y a Leo? | Les encanta. | Demasiado ácida. | Demasiado dulce.

adding-detail:
  title: Añadir detalles
  patterns:
    owner-or-place:
      name: Describir por el poseedor o por el lugar
      shape:
        - … cuyo S V
        - … donde S V
      notes: whose-with(cuyo) possessive-agrees where-clause-with(donde)
      forms: cuyo → cuya, cuyos, cuyas
    extra-information:
      name: Añadir un dato de pasada
      shape: S , que V … , V O
      notes: extra-information relative-after-noun word-never-changes(que)
  sentences:
    owner-or-place.1:
      say: V tengo=have+i | O una=INDEFINITE colega=colleague | S2 cuya=whose-link@whose-with(cuya) hija=daughter | V2 toca=play-music | O2 [ el=DEFINITE ] violonchelo=cello .
      clauses: 2=in-O
      not: cuya > cuyo @word-agrees-with(cuya,hija) / cuya la @word-not-needed(la) / quien @whose-with(cuya)
    owner-or-place.2:
      say: S esta=this | V es=be | C la=DEFINITE casa_de_campo=cottage | P2 donde=where-link@where-clause-with(donde) | V2 pasamos=spend-time+PAST+we | O2 nuestro=our primer=first verano=summer | M2 juntos=together .
      clauses: 2=in-C
      also:
        - S V C P2 V2 M2 O2
        - S V C P2 M2 V2 O2 / C P2 V2 (O2 M2) V S
      not: donde > dónde @word-for-this-sense(donde,dónde) / que / cual @where-clause-with(donde)
    owner-or-place.3:
      say: S los=DEFINITE pasajeros=passenger+PLURAL | S2 cuyos=whose-link@whose-with(cuyos) vuelos=flight+PLURAL | V2 fueron=PASSIVE+PAST cancelados=cancel+PARTICIPLE | V recibirán=receive+FUTURE | O [ una=INDEFINITE ] indemnización=compensation .
      clauses: 2=in-S
      also: V O S S2 V2
    owner-or-place.4:
      say: ¿ V conoce=know:conocer+you | O algún=some lugar=place | P2 donde=where-link@where-clause-with(donde) | V2 pueda=can+SUBJUNCTIVE+i@subjunctive-for-unreal | V2b alquilar=rent-verb+INFINITIVE | O2 una=INDEFINITE motoneta=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V entrevistó=interview-verb+PAST | O a=OBJECT un=INDEFINITE autor=author | S2 cuya=whose-link@word-agrees-with(cuya,novela) primera=first+FEMININE novela=novel | V2 se=REFLEXIVE convirtió=become:convertirse+PAST | C2 en=into un=INDEFINITE éxito_de_ventas=bestseller .
      clauses: 2=in-O
      not: cuya > cuyo @word-agrees-with(cuya,novela) / cuya su @word-not-needed(su) / quien @whose-with(cuya)
    extra-information.1:
      say: S mi=my vecino=neighbor , | S2 que=RELATIVE@extra-information | V2 es=be | C2 ingeniero=engineer jubilado=retired , | V reparó=repair+PAST | O mi=my telescopio=telescope .
      clauses: 2=in-S
      also: mi vecino, ingeniero jubilado, reparó mi telescopio.
      not: que > quién @word-for-this-sense(que,quién) / cual @word-for-this-sense(que,cual) / cuyo @word-for-this-sense(que,cuyo)
    extra-information.2:
      say: S el=DEFINITE viejo=old molino=mill , | S2 que=RELATIVE@extra-information | V2 estuvo=be:estar+PAST | C2 vacío=empty | T2 durante=for-duration décadas=decade+PLURAL , | V es=be | T ahora=now | C un=INDEFINITE museo=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2 (C2 T2) / T2 V2 C2) , ((V T) C / V C T)
        - T S , S2 (V2-C2 T2) , V C
        - el molino viejo, que estuvo vacío durante décadas, es ahora un museo.
        - el molino viejo, que estuvo vacío durante décadas, ahora es un museo.
        - el viejo molino, vacío durante décadas, es ahora un museo.
        - el viejo molino, vacío durante décadas, ahora es un museo.
      not: que > quien @word-for-this-sense(que,quien) / cuál @word-for-this-sense(que,cuál) / lo que @word-not-needed(lo)
    extra-information.3:
      say: S la=DEFINITE señora_Novak=ms-novak , | S2 que=RELATIVE@extra-information | T2 rara_vez=seldom | V2 elogia=praise | O2 a=OBJECT alguien=someone>anyone , | V calificó=call-name:calificar+PAST | O mi=my boceto=sketch | C de=as:de obra_maestra=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2) O2 , V (O C)
    extra-information.4:
      say: S esta=this tela=fabric , | O2 que=RELATIVE@extra-information | V2@verb-after-opener compré=buy+PAST+i | P2 en=in [ la=DEFINITE ] India=india , | V fue=PASSIVE+PAST teñida=dye+PARTICIPLE+FEMININE | M a=by:a mano=hand .
      clauses: 2=in-S
      not: que compré > cual compré @word-for-this-sense(que,cual) / quien compré @word-for-this-sense(que,quien) / compré @word-needed(que)
    extra-information.5:
      say: S Leo=leo | V vuelve=return | T a_menudo=often | P a=to El_Cairo=cairo , | P2 donde=where-link@extra-information | T2 en_otro_tiempo=once-formerly | V2 estudió=study+PAST+he | O2 periodismo=journalism .
      clauses: 2=in-P
      also: (S (V T) P / T S V P / S V P T) , P2 (T2 V2 O2 / V2 (T2 O2))
    story.1:
      say: S Mia=mia , | S2 que=RELATIVE | V2 adora=adore | O2 los=DEFINITE libros=book+PLURAL viejos=old+PLURAL , | V encuentra=find | O una=INDEFINITE foto=photo | P dentro=in:dentro de=of uno=one de=of ellos=they | Pb en=at el=DEFINITE mercado=market .
      clauses: 2=in-S
    story.2:
      say: P en=in ella=it | V se=IMPERSONAL ve=see>show | O a=OBJECT una=INDEFINITE mujer=woman joven=young | Pb en=on el=DEFINITE porche=porch de=of la=DEFINITE casa=house | P2 donde=where-link | V2 vive=live | S2 el=DEFINITE señor_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | R le=he>mr-silva | V lleva=bring:llevar | O la=DEFINITE foto=photo | Rb al=to+DEFINITE señor_Silva=mr-silva , | S2 que=RELATIVE | O2 la=it | V2 contempla=gaze | M2 en=in silencio=silence .
      clauses: 2=in-Rb
    story.4:
      say: S esta=this | V es=be | C mi=my esposa=wife , | O2 cuyo=whose-link libro=book favorito=favorite | V2 presté=lend+PAST+i | R2 a=to alguien=someone | T2 hace=ago cuarenta=forty años=year+PLURAL .
      clauses: 2=in-C
    story.5:
      say: T a=at:a la=DEFINITE mañana=morning siguiente=next:siguiente | V encuentra=find+he | O ese=that libro=book | P en=on su=his porche=porch , | M con=with una=INDEFINITE nota=note de=from Mia=mia .
  questions:
    - ¿Qué había pasado con el libro? | El señor Silva lo había prestado. | Su esposa lo había vendido. | Un ladrón se lo había llevado.
    - ¿Qué encuentra el señor Silva a la mañana siguiente? | El libro favorito de su esposa. | Otra foto. | Una vieja carta.

decisions:
  title: Decisiones
  patterns:
    action-left-out:
      name: Sustituir u omitir una acción
      shape:
        - en vez de V O , S V O
        - S V O sin V O
      notes: instead-with(en_vez_de) without-doing-with(sin) verb-form-after(sin,INFINITIVE)
    preferring-an-action:
      name: Preferir una acción a otra
      shape:
        - prefiero Vb a V
        - prefiero Vb antes que V
      notes: preference-with(preferir) verb-form-after(preferir,INFINITIVE) stem-changes(preferir)
      forms: preferir → prefiero, prefieres, prefiere, preferimos, prefieren
  sentences:
    action-left-out.1:
      say: L2 en_vez=instead-of@instead-with(en_vez_de) de=of | V2 comprar=buy+INFINITIVE | O2 un=INDEFINITE portátil=laptop nuevo=new , | V reparé=repair+PAST+i | O el=DEFINITE viejo=old .
      also:
        - V O L2 V2 O2
        - en vez de comprar un nuevo portátil, reparé el viejo.
        - reparé el viejo en vez de comprar un nuevo portátil.
      not: comprar > comprando / compré / comprado @verb-form-after(en_vez_de,INFINITIVE)
    action-left-out.2:
      say: V firmó=sign+PAST+he | O el=DEFINITE contrato_de_alquiler=lease | L2 sin=without@without-doing-with(sin) | V2 consultar=consult+INFINITIVE | O2 a=OBJECT un=INDEFINITE abogado=lawyer .
      also: L2 V2 O2 , V O
      not: consultar > consultando / consultó @verb-form-after(sin,INFINITIVE) / de consultar @word-not-needed(de)
    action-left-out.3:
      say: V deberíamos=should+CONDITIONAL+we | Vb cooperar=cooperate+INFINITIVE | L2 en_vez=instead-of@instead-with(en_vez_de) de=of | V2 culparnos=blame+INFINITIVE+RECIPROCAL | M2 [ unos_a_otros=each-other:unos_a_otros ] .
      also: L2 V2 M2 , V Vb
    action-left-out.4:
      say: ¿ V puedes=can+you | Vb entender=understand+INFINITIVE | O esta=this película=movie | L2 sin=without@without-doing-with(sin) | V2 leer=read+INFINITIVE | O2 los=DEFINITE subtítulos=subtitle+PLURAL ?
      also: L2 V2 O2 , ¿ V Vb O
      not: leer > leyendo / lees / leas @verb-form-after(sin,INFINITIVE)
    action-left-out.5:
      say: L2 en_vez=instead-of@instead-with(en_vez_de) de=of | V2 vender=sell+INFINITIVE | O2 su=their piano=piano , | O lo=it | V donaron=donate+PAST+they | R a=to una=INDEFINITE escuela=school .
      also:
        - donaron su piano a una escuela en vez de venderlo.
        - en vez de venderlo, donaron su piano a una escuela.
    preferring-an-action.1:
      say: V prefiero=prefer+i@preference-with(preferir) | Vb caminar=walk+INFINITIVE | L2 antes_que=than:antes_que | V2 tomar=take-transport+INFINITIVE | O2 un=INDEFINITE autobús=bus lleno_de_gente=crowded .
      also: L2 V2 O2 , V Vb
      not: tomar > tomando / tomo / tomado @form-needed(INFINITIVE)
    preferring-an-action.2:
      say: ¿ V prefieres=prefer+you@preference-with(preferir) | Vb picar=chop+INFINITIVE | O las=DEFINITE cebollas=onion+PLURAL | L2 o=or | V2 pelar=peel+INFINITIVE | O2 las=DEFINITE papas=potato+PLURAL ?
      clauses: 2=main
      also: V V2 O2 L2 Vb O
      not: picar > picando / picas @verb-form-after(preferir,INFINITIVE) / de picar @word-not-needed(de)
    preferring-an-action.3:
      say: S muchos=many empleados=employee+PLURAL | V prefieren=prefer@preference-with(preferir) | Vb trabajar=work+INFINITIVE | P en=at casa=home | L2 a=than:a | V2 desplazarse=commute+INFINITIVE | T2 todos=all>every los=DEFINITE días=day+PLURAL .
      not: trabajar > trabajando / trabajan @verb-form-after(preferir,INFINITIVE) / de trabajar @word-not-needed(de)
    preferring-an-action.4:
      say: V preferimos=prefer+we@preference-with(preferir) | Vb perder=lose+INFINITIVE | O dinero=money | L2 antes_que=than:antes_que | V2 engañar=deceive+INFINITIVE | O2 a=OBJECT nuestros=our clientes=client+PLURAL .
      also: L2 V2 O2 , V Vb O
    preferring-an-action.5:
      say: S Sara=sara | V prefiere=prefer@preference-with(preferir) | Vb resolver=solve+INFINITIVE | O [ los=DEFINITE ] problemas=problem+PLURAL | L2 a=than:a | V2 quejarse=complain+INFINITIVE | M2 de=about:de ellos=they .
    story.1:
      say: S un=INDEFINITE prestigioso=prestigious hospital=hospital de=of Canadá=canada | R le=she>sara | V ofrece=offer | Rb a=to Sara=sara | O un=INDEFINITE puesto=job:el_puesto bien_pagado=well-paid como=as directora=director+FEMININE .
    story.2:
      say: L2 en_vez=instead-of de=of | V2 celebrarlo=celebrate+INFINITIVE+it , | V barre=sweep+she | O la=DEFINITE terraza=terrace | L3 sin=without | V3 decir=say+INFINITIVE | O3 una=INDEFINITE palabra=word .
    story.3:
      say: X francamente=frankly , | V prefiero=prefer+i | Vb atender=treat-medically+INFINITIVE | O pacientes=patient+PLURAL | L2 a=than:a | V2 pasarme=spend-time+INFINITIVE>sit | T2 todo=all el=DEFINITE día=day | P2 en=in reuniones=meeting+PLURAL .
    story.4:
      say: L entonces=then | V quedémonos=stay+IMPERATIVE+we | P en=in la=DEFINITE ciudad=town | P2 donde=where-link | V2 eres=be+you | C2 feliz=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V se=REFLEXIVE siente=feel:sentirse>be | C aliviada=relieved+FEMININE , | L2 y=and | S2 Omar=omar | V2 confiesa=confess | L3 que=that-clause , | X3 de_todos_modos=anyway , | V3 ha=PERFECT+he perdido=lose+PARTICIPLE | O3 los=DEFINITE pasaportes=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - ¿Por qué no quiere Sara el puesto? | Prefiere atender pacientes. | El sueldo es bajo. | En Canadá hace demasiado frío.
    - ¿Qué confiesa Omar? | Que ha perdido los pasaportes. | Que ha comprado los boletos. | Que le da miedo volar.

in-a-meeting:
  title: En una reunión
  patterns:
    said-or-believed:
      name: Lo que se dice o se cree
      shape: se dice que S V
      notes: hearsay-with(se_dice_que) people-in-general-with(se) content-after-verb
      forms:
        - decir → se dice que es
        - creer → se cree que es
        - esperar → se espera que sea
    recommending-and-insisting:
      name: Recomendar e insistir
      shape: S V que S V O
      notes: demand-takes-form(SUBJUNCTIVE) ask-someone-with(que)
      forms:
        - hace → recomiendo que haga
        - son → insiste en que sean
        - subió → exigieron que subiera
  sentences:
    said-or-believed.1:
      say: V se=IMPERSONAL dice=say@hearsay-with(se_dice_que) | L2 que=that-clause | S2 la=DEFINITE nueva=new+FEMININE directora=director+FEMININE | V2 es=be | C2 muy=very exigente=demanding .
      clauses: 2=S
      also:
        - V L2 V2 C2 S2
        - se dice que la directora nueva es muy exigente.
        - S2 V L2 V2 C2
      not: se dice que > es dice que @hearsay-with(se_dice_que) / se dice de que @word-not-needed(de) / dice se que @pronoun-before-verb
    said-or-believed.2:
      say: V se=IMPERSONAL espera=expect@hearsay-with(se_espera_que) | L2 que=that-clause | S2 nuestras=our ganancias=profit+PLURAL | V2 aumenten=rise+SUBJUNCTIVE@subjunctive-for-unreal | M2 considerablemente=significantly | T2 el=DEFINITE próximo=next año=year .
      clauses: 2=S
      also:
        - (T2 V L2 / V L2 T2) (S2 V2-M2) / V L2 V2 M2 S2 T2 / V L2 S2 V2 T2 M2
        - se espera que nuestras ganancias aumenten considerablemente el año próximo.
        - el año próximo se espera que nuestras ganancias aumenten considerablemente.
        - se espera que el año próximo nuestras ganancias aumenten considerablemente.
    said-or-believed.3:
      say: V se=IMPERSONAL cree=believe@hearsay-with(se_cree_que) | L2 que=that-clause | S2 un=INDEFINITE cable=cable defectuoso=faulty | V2 causó=cause+PAST | O2 el=DEFINITE incendio=fire-blaze .
      clauses: 2=S
      not: se cree > cree se @pronoun-before-verb / se creer / está creído @hearsay-with(se_cree_que)
    said-or-believed.4:
      say: V se=IMPERSONAL informa=report-verb@hearsay-with(se_informa) | L2 [ de=LINKER ] que=that-clause | S2 las=DEFINITE dos=two corporaciones=corporation+PLURAL | V2 están=PROGRESSIVE | V2b planeando=plan-verb+GERUND | O2 una=INDEFINITE fusión=merger .
      clauses: 2=O
    said-or-believed.5:
      say: V se=IMPERSONAL calcula=estimate@hearsay-with(se_calcula_que) | L2 que=that-clause | S2 el=DEFINITE proyecto=project | V2 llevará=take-time+FUTURE | T2 una=INDEFINITE década=decade .
      clauses: 2=S
      not: calcula que > calculan que @verb-agrees / calcula de que @word-not-needed(de) / calcula qué @word-for-this-sense(que,qué)
    recommending-and-insisting.1:
      say: R [ le=you+POLITE ] | V recomiendo=recommend+i | L2 que=that-clause | V2 haga=make+SUBJUNCTIVE+you@demand-takes-form(SUBJUNCTIVE) | O2 una=INDEFINITE copia_de_seguridad=backup de=of sus=your:su datos=data .
      clauses: 2=O
      not: haga > hace / hará / haría @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S la=DEFINITE señora_Novak=ms-novak | V insiste=insist | L2 en=LINKER@verb-takes-preposition(insistir,en) que=that-clause | S2 todos=all>every los=DEFINITE empleados=employee+PLURAL | V2 sean=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 puntuales=punctual+PLURAL .
      clauses: 2=O
      also: S V L2 V2 C2 S2
    recommending-and-insisting.3:
      say: V sugiero=suggest+i | L2 que=that-clause | V2 aplacemos=postpone+SUBJUNCTIVE+we@demand-takes-form(SUBJUNCTIVE) | O2 la=DEFINITE campaña=campaign de=of publicidad=advertising | T2 hasta=until la=DEFINITE primavera=spring .
      clauses: 2=O
      also: V L2 V2 T2 O2
      not: aplacemos > aplazamos / aplazaremos / aplazando @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.4:
      say: S los=DEFINITE trabajadores=worker+PLURAL | V exigieron=demand+PAST | L2 que=that-clause | S2 la=DEFINITE empresa=company | R2 [ les=they>their ] | V2 subiera=raise+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 el=DEFINITE salario=wage .
      clauses: 2=O
      not: subiera > subió / subiría / subir @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: ¿ R [ me=i ] | V recomienda=recommend+you | L2 que=that-clause | V2 busque=look-for+SUBJUNCTIVE+i@demand-takes-form(SUBJUNCTIVE) | O2 otro=other proveedor=supplier ?
      clauses: 2=O
    story.1:
      say: V se=IMPERSONAL dice=say | L2 que=that-clause | S2 el=DEFINITE nuevo=new cliente=client , un=INDEFINITE banquero=banker adinerado=wealthy , | V2 odia=hate | V2b esperar=wait+INFINITIVE .
      clauses: 2=S
    story.2:
      say: V insisto=insist+i | L2 en=LINKER que=that-clause | T2 mañana=tomorrow | V2 esté=be:estar+SUBJUNCTIVE | S2 usted=you:usted+POLITE | P2 aquí=here | T2b a=at:a las=DEFINITE nueve=nine en_punto=oclock+precisely .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V llega=arrive | T veinte=twenty minutos=minute+PLURAL tarde=late-adv | L2 y=and | V2 entra=enter , | C2 nerviosa=nervously:nervioso+FEMININE , | P2 en=in una=INDEFINITE sala_de_reuniones=conference-room vacía=empty+FEMININE .
      clauses: 2=main
    story.4:
      say: ¿ V hemos=PERFECT+we perdido=lose+PARTICIPLE | O al=OBJECT+DEFINITE cliente=client | M por_mi_culpa=because-of:por_culpa_de+i ?
    story.5:
      say: O lo=he | V esperamos=expect+we | T a=at:a las=DEFINITE diez=ten , | L2 pero=but | V2 dije=say+PAST+i | O2 las=DEFINITE nueve=nine | L3 porque=because | O3 la=you+POLITE | V3 conozco=know:conocer+i | M3 bien=well .
      clauses: 2=main 3=under-2
  questions:
    - ¿Con cuánto retraso llega Mia? | Veinte minutos. | Cinco minutos. | Una hora.
    - ¿Por qué no está el cliente? | La reunión empieza más tarde. | Ya se ha ido. | Perdió el tren.

two-sides:
  title: Las dos caras
  patterns:
    contrasting-facts:
      name: Contraponer dos hechos
      shape: S V , mientras que S V
      notes: whereas-with(mientras_que) linker-first
    despite-obstacles:
      name: Lo que se cumple a pesar de un obstáculo
      shape:
        - a pesar de … , S V O
        - S V aunque S V
      notes: despite-with(a_pesar_de) even-if-with(aunque) subjunctive-for-unreal
      forms: aunque nadie publica → aunque nadie publique
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V es=be | C optimista=optimist , | L2 mientras_que=whereas@whereas-with(mientras_que) | S2 su=his esposa=wife | V2 es=be | C2 pesimista=pessimist .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C
        - S2 V2 C2 , L2 S V C
      not: mientras_que > durante / sino / a_pesar_de @whereas-with(mientras_que)
    contrasting-facts.2:
      say: E@experiencer-first [ a=to mí=i+EMPHASIS ] | Eb me=i | V gusta=like | S la=DEFINITE arquitectura=architecture contemporánea=contemporary+FEMININE , | L2 mientras_que=whereas@whereas-with(mientras_que) | S2 mi=my hermano_mayor=older-brother | V2 prefiere=prefer | O2 los=DEFINITE castillos=castle+PLURAL medievales=medieval+PLURAL .
      also:
        - L2 E Eb V S , S2 V2 O2 / L2 S2 V2 O2 , E Eb V S / S2 V2 O2 , L2 E Eb V S
        - E S Eb V , L2 S2 V2 O2
    contrasting-facts.3:
      say: S la=DEFINITE población=population urbana=urban+FEMININE | V crece=grow , | L2 mientras_que=whereas@whereas-with(mientras_que) | S2 la=DEFINITE rural=rural | V2 disminuye=shrink .
      also:
        - (S V) , L2 (S2 V2) / L2 S V , S2 V2
        - mientras que la población rural disminuye, la urbana crece.
        - la población rural disminuye, mientras que la urbana crece.
      not: disminuye > disminuya / disminuir / disminuyendo @form-needed(INDICATIVE)
    contrasting-facts.4:
      say: S [ tú=you ] | V tienes=have | O un=INDEFINITE sueldo=salary fijo=fixed , | L2 mientras_que=whereas@whereas-with(mientras_que) | S2 mis=my ingresos=income | V2 cambian=change-intransitive | T2 cada=every mes=month .
      also:
        - S V O , L2 T2 (S2 V2) / L2 S V O , S2 V2 T2 / L2 S2 V2 T2 , S V O / S2 V2 T2 , L2 S V O
        - S V O , L2 S2 T2 V2
    contrasting-facts.5:
      say: S los=DEFINITE búhos=owl+PLURAL | V suelen=usually:soler | Vb cazar=hunt+INFINITIVE | T de=at:de noche=night , | L2 mientras_que=whereas@whereas-with(mientras_que) | S2 las=DEFINITE águilas=eagle+PLURAL | V2 cazan=hunt | T2 de=in:de día=daytime .
      also: L2 S V Vb T , S2 V2 T2 / L2 S2 V2 T2 , S V Vb T / S2 V2 T2 , L2 S V Vb T
      not: mientras_que > durante_que / sino / en_vez_de @whereas-with(mientras_que)
    despite-obstacles.1:
      say: M a_pesar=despite@despite-with(a_pesar_de) de=of la=DEFINITE fuerte=heavy-intense lluvia=rain , | V terminó=finish+PAST+she | O su=her primer=first maratón=marathon .
      also:
        - V O M
        - a pesar de la lluvia fuerte, terminó su primer maratón.
        - terminó su primer maratón a pesar de la lluvia fuerte.
      not: a_pesar de > a_pesar @word-needed(de) / aunque @word-for-this-sense(a_pesar_de,aunque) / a_pesar de que @word-not-needed(que)
    despite-obstacles.2:
      say: V seguiré=continue+FUTURE+i | Vb escribiendo=write+GERUND | L2 aunque=even-if:aunque@even-if-with(aunque) | S2 nadie=nobody | V2 publique=publish+SUBJUNCTIVE@subjunctive-for-unreal | O2 mi=my novela=novel .
      also:
        - L2 S2 V2 O2 , V Vb
        - seguiré escribiendo incluso aunque nadie publique mi novela.
        - incluso aunque nadie publique mi novela, seguiré escribiendo.
      not: aunque > si / a_pesar_de / incluso @even-if-with(aunque)
    despite-obstacles.3:
      say: M a_pesar=despite@despite-with(a_pesar_de) de=of su=his modesta=modest-small+FEMININE pensión=pension , | T siempre=always | V ayuda=help+he | Mb generosamente=generously | O a=OBJECT sus=his vecinos=neighbor+PLURAL .
      also:
        - M , (T V) (Mb O) / (T V) (Mb O) M
        - a pesar de su pensión modesta, siempre ayuda generosamente a sus vecinos.
        - a pesar de su pensión modesta, siempre ayuda a sus vecinos generosamente.
    despite-obstacles.4:
      say: V deben=must:deber+you-plural | Vb obedecer=obey+INFINITIVE | O las=DEFINITE normas=rule+PLURAL | L2 aunque=even-if:aunque@even-if-with(aunque) | V2 parezcan=seem+SUBJUNCTIVE+they | C2 absurdas=absurd+FEMININE+PLURAL .
      also: L2 V2 C2 , V Vb O / L2 O V2 C2 , V Vb
    despite-obstacles.5:
      say: M a_pesar=despite@despite-with(a_pesar_de) de=of varios=several contratiempos=setback+PLURAL , | V seguimos=continue+we>still+we | Vb [ siendo=be+GERUND ] | C optimistas=optimistic+PLURAL | Mb sobre=about el=DEFINITE resultado=outcome .
      also: V Vb C Mb M
      not: a_pesar de > a_pesar @word-needed(de) / aunque @word-for-this-sense(a_pesar_de,aunque) / sin_embargo @word-for-this-sense(a_pesar_de,sin_embargo)
    story.1:
      say: S Nina=nina | V quiere=want | Vb ver=watch+INFINITIVE | O las=DEFINITE estrellas=star+PLURAL , | L2 mientras_que=whereas | S2 Leo=leo | V2 quiere=want | V2b quedarse=stay+INFINITIVE | P2 junto_a=next-to la=DEFINITE chimenea=fireplace .
    story.2:
      say: V voy=go+i | Vb a=LINKER subir=climb+INFINITIVE>go+up | O la=DEFINITE colina=hill | L2 aunque=even-if:aunque | V2 tenga=must+SUBJUNCTIVE+i que=must+PART | V2b ir=go+INFINITIVE | C2 sola=alone+FEMININE .
    story.3:
      say: M a_pesar=despite del=of+DEFINITE viento=wind helado=icy , | S Leo=leo | R le=she>her | V lleva=carry | O el=DEFINITE telescopio=telescope | L2 y=and | V2 refunfuña=grumble | M2 sin_parar=constantly:sin_parar .
      clauses: 2=main
    story.4:
      say: P en=at la=DEFINITE cima=top , | V mira=look+he | Pb por=through:por el=DEFINITE telescopio=telescope | L2 y=and | V2 se_queda_sin_aliento=gasp | M2 de=because-of puro=EMPHASIS asombro=amazement .
      clauses: 2=main
    story.5:
      say: T dos=two horas=hour+PLURAL después=later , | S Nina=nina | V se_muere_por=want:morirse_por+desperately | Vb volver=return+INFINITIVE>go | P a=to casa=home , | L2 mientras_que=whereas | S2 Leo=leo | V2 se=REFLEXIVE niega=refuse | V2b a=LINKER irse=leave:irse+INFINITIVE .
  questions:
    - ¿Qué hace Leo durante la subida? | Lleva el telescopio. | Canta una canción. | Saca fotos.
    - ¿Quién quiere volver a casa al final? | Nina. | Leo. | Los dos.
