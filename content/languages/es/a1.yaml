first-sentences:
  title: Primeras frases
  patterns:
    who-does-what:
      name: Quién hace qué
      shape:
        - S V O
        - V O
      notes: verb-agrees subject-in-verb object-after-verb
      forms:
        - hablar → yo hablo, tú hablas, ella habla, nosotros hablamos, ellos hablan
        - comer → yo como, tú comes, ella come, nosotros comemos, ellos comen
    who-someone-is:
      name: Quién es alguien
      shape:
        - S V C
        - V C
      notes: be-for-identity(ser) no-article verb-agrees
      forms:
        - yo → soy
        - tú → eres
        - él, ella, usted → es
        - nosotros → somos
        - ellos, ustedes → son
  sentences:
    who-does-what.1:
      say: S Mia=mia | V bebe=drink@verb-agrees | O té=tea .
      not: bebe > bebo / beben / beber @verb-agrees
    who-does-what.2:
      say: S [ yo=i@subject-in-verb ] | V hablo=speak+i@verb-agrees | O inglés=english .
      not: hablo > habla / hablas / hablar @verb-agrees
    who-does-what.3:
      say: V necesitamos=need+we@verb-agrees | O un=INDEFINITE@indefinite-new(un) taxi=taxi .
      not: un taxi > una taxi @noun-gender(taxi,MASCULINE) / taxi un @word-before-noun(un) / unos taxi @article-agrees
      notes: subject-in-verb
    who-does-what.4:
      say: S Omar=omar | V compra=buy@verb-agrees | O pan=bread .
      not: compra > compro / compran / comprar @verb-agrees
    who-does-what.5:
      say: S los=DEFINITE niños=child+PLURAL | V comen=eat@verb-agrees | O manzanas=apple+PLURAL .
      not: comen > come / comes / comer @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V es=be@be-for-identity(ser) | C médica=doctor+FEMININE@no-article .
      not: es > está @be-for-identity(ser) / soy / eres @verb-agrees
    who-someone-is.2:
      say: S [ yo=i@subject-in-verb ] | V soy=be+i@verb-agrees | C estudiante=student@no-article .
      not: soy > estoy @be-for-identity(ser) / es / eres @verb-agrees
    who-someone-is.3:
      say: S [ él=he ] | V es=be@be-for-identity(ser) | C profesor=teacher@no-article .
      not: es > está @be-for-identity(ser) / son / soy @verb-agrees
    who-someone-is.4:
      say: V somos=be+we@be-for-identity(ser) | C vecinos=neighbor+PLURAL@plural-form .
      not: somos vecinos > somos vecino / somos vecina @plural-form / soy vecinos @verb-agrees
      notes: subject-in-verb
    who-someone-is.5:
      say: ¡ V eres=be+you@be-for-identity(ser) | C [ una=INDEFINITE ] artista=artist !
      not: eres una > estás una @be-for-identity(ser) / eres unas / eres unos @article-agrees
      notes: subject-in-verb
    story.1:
      say: S Tom=tom y=and Mia=mia | V son=be | C vecinos=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V cocina=cook | O un=INDEFINITE pescado=fish .
    story.3:
      say: S Mia=mia | V abre=open | O la=DEFINITE ventana=window .
    story.4:
      say: ¡ S un=INDEFINITE gato=cat | V roba=steal | O el=DEFINITE pescado=fish !
    story.5:
      say: S Tom=tom y=and Mia=mia | V se=REFLEXIVE ríen=laugh .
    story.6:
      say: V comen=eat+they | O pan=bread .
    story.7:
      say: T ahora=now | V son=be+they | C amigos=friend+PLURAL .
  questions:
    - ¿Quién abre la ventana? | Mia. | Tom. | El gato.
    - ¿Qué comen Tom y Mia? | Pan. | Pescado. | Manzanas.

daily-life:
  title: La vida diaria
  patterns:
    saying-when:
      name: Decir cuándo
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first present-for-habit
      forms:
        - mañana → por la mañana
        - noche → por la noche
        - nueve → a las nueve
        - domingo → los domingos
    saying-where:
      name: Decir dónde
      shape: S V P
      notes: place-after-verb place-marker(en) be-for-state(estar)
      forms:
        - estar → estoy, estás, está, estamos, están
        - casa → en casa
        - el río → cerca del río
        - la cama → debajo de la cama
  sentences:
    saying-when.1:
      say: S Nina=nina | V corre=run | T por=in:por@time-marker(por) la=DEFINITE mañana=morning .
      also: T S V / S T V / T V S
      not: por la mañana > por el mañana @noun-gender(mañana,FEMININE) / por mañana @word-needed(la) / la mañana por @word-before-noun(por)
    saying-when.2:
      say: T hoy=today | V trabajo=work+i .
      also: V T
      not: hoy > en hoy @word-not-needed(en) / a hoy @word-not-needed(a) / el hoy @word-not-needed(el)
      notes: subject-in-verb
    saying-when.3:
      say: S el=DEFINITE banco=bank | V abre=open | T a=at:a@time-marker(a) las=DEFINITE nueve=nine .
      also: T S V / T V S / S T V
      not: a las nueve > en las nueve @time-marker(a) / a nueve @word-needed(las) / a la nueve @article-agrees
    saying-when.4:
      say: V jugamos=play+we | O [ al=to+DEFINITE@verb-takes-preposition(jugar,a) ] fútbol=soccer | T los=DEFINITE domingos=sunday+PLURAL .
      also: T V O / V T O
      not: los domingos > a domingos @word-needed(los) / las domingos @noun-gender(domingo,MASCULINE) / el domingos @article-agrees
      notes: subject-in-verb
    saying-when.5:
      say: S [ él=he ] | V escribe=write | T por=at:por@time-marker(por) la=DEFINITE noche=night .
      also: T S V / S T V / T V S
    saying-where.1:
      say: S Sara=sara | V trabaja=work | P en=at@place-marker(en) un=INDEFINITE hospital=hospital .
      not: en un hospital > a un hospital @place-marker(en) / un hospital @word-needed(en) / un hospital en @word-before-noun(en)
    saying-where.2:
      say: V vivo=live+i | P cerca=near del=of+DEFINITE@contraction(de,el) río=river .
      not: cerca del > cerca de el @contraction(de,el) / cerca el / cerca @word-needed(del)
      notes: subject-in-verb
    saying-where.3:
      say: S las=DEFINITE llaves=key+PLURAL | V están=be:estar@be-for-state(estar) | P sobre=on:sobre la=DEFINITE mesa=table .
      also: P V S
      not: están > son @be-for-state(estar) / está / estamos @verb-agrees
    saying-where.4:
      say: S el=DEFINITE gato=cat | V duerme=sleep | P debajo=under@place-marker(debajo_de) de=of la=DEFINITE cama=bed .
      also: P V S / P S V
    saying-where.5:
      say: V estamos=be:estar+we@be-for-state(estar) | P en=at casa=home .
      not: estamos en > somos en @be-for-state(estar) / estamos a @place-marker(en) / estamos @word-needed(en)
      notes: subject-in-verb
    story.1:
      say: S Omar=omar | V trabaja=work | P en=at una=INDEFINITE escuela=school .
    story.2:
      say: T hoy=today | V se=REFLEXIVE despierta=wake-up+he | Tb tarde=late-adv .
    story.3:
      say: V desayuna=eat:desayunar+breakfast+he | P en=on el=DEFINITE autobús=bus .
    story.4:
      say: T a=at:a las=DEFINITE ocho=eight | V está=be:estar+he | P en=in el=DEFINITE aula=classroom .
    story.5:
      say: L pero=but | S los=DEFINITE niños=child+PLURAL | X no=not | V están=be:estar | P allí=there .
    story.6:
      say: S Sara=sara | V llama=call | T a=at:a las=DEFINITE nueve=nine .
    story.7:
      say: ¡ X Omar=omar , | T hoy=today | V es=be | C día_festivo=holiday !
  questions:
    - ¿Dónde desayuna Omar? | En el autobús. | En casa. | En la escuela.
    - ¿Cuándo llama Sara? | A las nueve. | A las ocho. | Por la noche.

yes-and-no:
  title: Sí y no
  patterns:
    saying-no:
      name: Decir que no
      shape: S no V O
      notes: negation-with(no) negation-before-verb
      forms:
        - como → no como
        - somos → no somos
    yes-no-questions:
      name: Preguntas de sí o no
      shape:
        - ¿ V S O ?
        - ¿ S V O ?
      notes: question-by-intonation polite-you(usted)
      forms:
        - Necesitas ayuda. → ¿Necesitas ayuda?
        - tú hablas → usted habla
  sentences:
    saying-no.1:
      say: S [ yo=i@subject-in-verb ] | X no=not@negation-with(no) | V como=eat+i | O carne=meat .
      not: no como > como no @negation-before-verb / no come / no comer @verb-agrees
    saying-no.2:
      say: S Mia=mia | X no=not@negation-with(no) | V bebe=drink | O café=coffee .
      not: no bebe > bebe no @negation-before-verb / no beber @verb-agrees / no es bebe @word-not-needed(es)
    saying-no.3:
      say: X perdón=sorry , | Xb no=not@negation-with(no) | V entiendo=understand+i .
      also: Xb V , X
      notes: subject-in-verb
    saying-no.4:
      say: X no=not@negation-with(no) | V somos=be+we | C turistas=tourist+PLURAL .
      not: no somos > somos no @negation-before-verb / no estamos @be-for-identity(ser) / no soy @verb-agrees
      notes: subject-in-verb
    saying-no.5:
      say: S el=DEFINITE teléfono=phone | X no=not@negation-with(no) | V está=be:estar | P en=in el=DEFINITE bolso=bag .
      also: P X V S
      not: no está > está no @negation-before-verb / no es @be-for-state(estar) / no están @verb-agrees
    yes-no-questions.1:
      say: ¿ V habla=speak+you | S [ usted=you:usted+POLITE@polite-you(usted) ] | O inglés=english ?
      also: S V O / V O S
      not: habla > hablas / hablar / hablan @verb-agrees
    yes-no-questions.2:
      say: ¿ V necesitas=need+you@question-by-intonation | O ayuda=help-noun ?
      not: necesitas > haces necesitas / eres necesitas / estás necesitas @question-by-intonation
      notes: subject-in-verb
    yes-no-questions.3:
      say: ¿ S el=DEFINITE tren=train | V para=stop@question-by-intonation | P aquí=here ?
      also: V (S P) / P V S
    yes-no-questions.4:
      say: ¿ V está=be:estar@be-for-state(estar) | S Leo=leo | P en=at el=DEFINITE hotel=hotel ?
      also: S V P / V P S
      not: está > es @be-for-state(estar) / están / estar @verb-agrees
    yes-no-questions.5:
      say: ¿ S [ ellos=they ] | V saben=know+they@question-by-intonation | O la=DEFINITE dirección=address ?
      also: V (S O)
      notes: subject-in-verb
    story.1:
      say: S el=DEFINITE gato=cat | X no=not | V come=eat , | L2 y=and | S2 el=DEFINITE señor_Silva=mr-silva | V2 llama=call | O2 a=OBJECT@animate-object Sara=sara .
      clauses: 2=main
    story.2:
      say: ¿ S el=DEFINITE gato=cat | V necesita=need | O medicinas=medicine+PLURAL ?
    story.3:
      say: X lo_siento=sorry:lo_siento , | Xb no=not | O lo=it | V sé=know+i .
    story.4:
      say: T por=in:por la=DEFINITE noche=evening , | S Sara=sara | V ve=see | O a=OBJECT Tom=tom y=and al=OBJECT+DEFINITE gato=cat | P en=in el=DEFINITE jardín=garden .
    story.5:
      say: X Tom=tom , ¿ | S tú=you | R le=it | V das_de_comer=feed | Rb al=to+DEFINITE gato=cat ?
    story.6:
      say: X sí=yes , | L y=and | S Mia=mia | Xb también=also | R le=it>cat | V da_de_comer=feed .
    story.7:
      say: ¡ X señor_Silva=mr-silva , | S el=DEFINITE gato=cat | Xb no=not | V necesita=need | O un=INDEFINITE médico=doctor !
  questions:
    - ¿Dónde ve Sara al gato? | En el jardín. | Debajo de la cama. | Cerca del río.
    - ¿Quiénes le dan de comer al gato? | Tom y Mia. | Sara y Omar. | Leo y Nina.

family:
  title: La familia
  patterns:
    having-something:
      name: Decir qué tienes
      shape: S V O
      notes: have-with(tener) stem-changes(tener)
      forms: tener → tengo, tienes, tiene, tenemos, tienen
    whose-it-is:
      name: Decir de quién es algo
      shape:
        - mi …
        - el … de …
      notes: possessive-agrees possession-with(de) owner-after-thing
      forms:
        - yo → mi, mis
        - tú → tu, tus
        - él, ella, usted, ellos → su, sus
        - nosotros → nuestro, nuestra, nuestros, nuestras
  sentences:
    having-something.1:
      say: S Tom=tom | V tiene=have@have-with(tener) | O un=INDEFINITE perro=dog .
      not: tiene > tengo / tienen @verb-agrees / hay @have-with(tener)
    having-something.2:
      say: V tengo=have+i@stem-changes(tener) | O un=INDEFINITE hermano_mayor=older-brother .
      not: tengo un > he un @have-with(tener) / tengo una / tengo unos @article-agrees
      notes: subject-in-verb
    having-something.3:
      say: ¿ V tiene=have+you@have-with(tener) | S [ usted=you:usted+POLITE@polite-you(usted) ] | O hijos=child:el_hijo+PLURAL ?
      also: S V O / V O S
      not: tiene > tienes / tener @verb-agrees / ha @have-with(tener)
    having-something.4:
      say: S [ ellos=they ] | V tienen=have+they@verb-agrees | O una=INDEFINITE hija=daughter .
      not: tienen una > tiene una / tenemos una @verb-agrees / tienen un @noun-gender(hija,FEMININE)
    having-something.5:
      say: X no=not | V tenemos=have+we@have-with(tener) | O coche=car@no-article .
      notes: subject-in-verb
    whose-it-is.1:
      say: S esta=this | V es=be | C mi=my@word-before-noun(mi) familia=family .
      also: C V S
      not: mi familia > mis familia @possessive-agrees / familia mi @word-before-noun(mi) / la mi familia @word-not-needed(la)
    whose-it-is.2:
      say: S Omar=omar | V es=be | C el=DEFINITE marido=husband de=of@possession-with(de) Sara=sara .
      also:
        - C V S
        - Omar es marido de Sara.
      not: el marido de Sara > Sara marido @owner-after-thing / el marido Sara @possession-with(de) / la marido de Sara @article-agrees
    whose-it-is.3:
      say: ¿ V es=be | S este=this | C tu=your@word-before-noun(tu) paraguas=umbrella ?
      also:
        - S V C / V C S / C V S
        - ¿es tu paraguas?
    whose-it-is.4:
      say: S su=her@possessive-agrees madre=mother | V es=be | C enfermera=nurse+FEMININE .
      not: su madre > sus madre @possessive-agrees / madre su @word-before-noun(su) / la su madre @word-not-needed(la)
    whose-it-is.5:
      say: S nuestros=our@possessive-agrees padres=parent | V tienen=have | O una=INDEFINITE granja=farm .
      not: nuestros > nuestro / nuestras / nuestra @possessive-agrees
    story.1:
      say: S Mia=mia | V encuentra=find | O una=INDEFINITE foto=photo | P en=in el=DEFINITE libro=book del=of+DEFINITE señor_Silva=mr-silva .
    story.2:
      say: P en=in la=DEFINITE foto=photo | V hay=exist>be | O@existing-thing-after-verb un=INDEFINITE hombre=man joven=young | Pb en=on una=INDEFINITE moto=motorcycle .
    story.3:
      say: ¿ S este=this | V es=be | C su=your:su hijo=son ?
    story.4:
      say: ¡ X no=no , | C ese=that | V soy=be | S@focus-last yo=i !
    story.5:
      say: S la=DEFINITE moto=motorcycle | V está=be:estar | P en=in mi=my garaje=garage | L2 y=and | V2 tengo=have+i | O2 la=DEFINITE llave=key .
      clauses: 2=main
    story.6:
      say: ¿ V tiene=have+you | O tiempo=time | T hoy=today ?
    story.7:
      say: T por=in:por la=DEFINITE tarde=afternoon , ¡ | S los=DEFINITE vecinos=neighbor+PLURAL | V ven=see | O a=OBJECT Mia=mia y=and al=OBJECT+DEFINITE señor_Silva=mr-silva | P en=on la=DEFINITE moto=motorcycle !
  questions:
    - ¿Dónde encuentra Mia la foto? | En un libro. | En un bolso. | En el garaje.
    - ¿Quién es el hombre de la foto? | El señor Silva. | El hijo del señor Silva. | El marido de Sara.

at-home:
  title: En casa
  patterns:
    describing-things:
      name: Cómo es o cómo está algo
      shape: S V C
      notes: adjective-agrees be-for-identity(ser) be-for-state(estar)
      forms:
        - pequeño → pequeña, pequeños, pequeñas
        - ser → es pequeña
        - estar → está fría
    what-is-there:
      name: Decir qué hay en un lugar
      shape:
        - hay O P
        - P hay O
      notes: existence-with(hay) word-never-changes(hay)
      forms:
        - un árbol → hay un árbol
        - tazas → hay tazas
        - hay → no hay
  sentences:
    describing-things.1:
      say: S la=DEFINITE cocina=kitchen | V es=be | C pequeña=small+FEMININE@adjective-agrees .
      also: V C S
      not: pequeña > pequeño / pequeñas / pequeños @adjective-agrees
    describing-things.2:
      say: S el=DEFINITE@form-by-next-sound(el) agua=water@noun-gender(agua,FEMININE) | V está=be:estar@be-for-state(estar) | C fría=cold+FEMININE@adjective-agrees .
      also: V C S
      not: fría > frío @noun-gender(agua,FEMININE) / frías / fríos @adjective-agrees
    describing-things.3:
      say: ¡ S su=your:su casa=house | V es=be | C hermosa=beautiful+FEMININE@adjective-agrees !
      also: V C S
    describing-things.4:
      say: ¿ V están=be:estar@be-for-state(estar) | C limpias=clean+FEMININE+PLURAL@adjective-agrees | S las=DEFINITE toallas=towel+PLURAL ?
      also: S V C / V S C
      not: limpias > limpia / limpios / limpio @adjective-agrees
    describing-things.5:
      say: V estoy=be:estar+i@be-for-state(estar) | C muy=very cansada=tired+FEMININE@form-matches-speaker .
      not: estoy muy cansada > soy muy cansada @be-for-state(estar) / estoy mucho cansada @word-for-this-sense(muy,mucho) / estoy muy cansado @form-matches-speaker
      notes: subject-in-verb
    what-is-there.1:
      say: V hay=exist@existence-with(hay) | O@existing-thing-after-verb un=INDEFINITE árbol=tree | P en=in el=DEFINITE jardín=garden .
      also: P V O / V P O
      not: hay > es / ha / son @existence-with(hay)
    what-is-there.2:
      say: V hay=exist@word-never-changes(hay) | O@existing-thing-after-verb tazas=cup+PLURAL | P en=on el=DEFINITE estante=shelf .
      also: P V O
      not: hay > han @word-never-changes(hay) / es / están @existence-with(hay)
    what-is-there.3:
      say: ¿ V hay=exist@existence-with(hay) | O@existing-thing-after-verb [ una=INDEFINITE ] ducha=shower | P en=in el=DEFINITE baño=bathroom ?
      also: P V O / V P O
    what-is-there.4:
      say: X no=not | V hay=exist@absence-with(no_hay) | O@existing-thing-after-verb leche=milk | P en=in el=DEFINITE refrigerador=fridge .
      also: P X V O
      not: no hay > hay no @negation-before-verb / no está / no es @absence-with(no_hay)
    what-is-there.5:
      say: ¡ V hay=exist@existence-with(hay) | O@existing-thing-after-verb un=INDEFINITE ratón=mouse | P en=in mi=my habitación=room !
      also: P V O / V P O
    story.1:
      say: S el=DEFINITE apartamento=apartment de=of Mia=mia | V es=be | C bonito=nice , | L2 pero=but | X2 no=not | V2 hay=exist | O2 sillas=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T hoy=today | V es=be | C su=her cumpleaños=birthday | L2 y=and | V2 está=be:estar+she | C2 sola=alone+FEMININE .
      clauses: 2=main
    story.3:
      say: T por=in:por la=DEFINITE noche=evening | V oye=hear+she | O un=INDEFINITE ruido=noise .
    story.4:
      say: ¡ V hay=exist | O gente=people | P en=at la=DEFINITE puerta=door !
    story.5:
      say: V son=be+they | C sus=her vecinos=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V trae=bring | O un=INDEFINITE pastel=cake , | L2 y=and | S2 cada_uno=everyone:cada_uno | V2 trae=bring | O2 una=INDEFINITE silla=chair .
      clauses: 2=main
    story.7:
      say: T ahora=now | S el=DEFINITE apartamento=apartment | V está=be:estar | C lleno=full | L2 y=and | S2 Mia=mia | V2 está=be:estar | C2 feliz=happy .
      clauses: 2=main
  questions:
    - ¿Quién está en la puerta? | Los vecinos de Mia. | Los padres de Mia. | El hermano mayor de Mia.
    - ¿Qué trae cada uno? | Una silla. | Una taza. | Un libro.

food:
  title: La comida
  patterns:
    liking-things:
      name: Decir qué te gusta
      shape:
        - E gusta S
        - a E le gusta S
      notes: liked-thing-is-subject(gustar) pronoun-before-verb definite-for-general
      forms:
        - yo, tú, él, nosotros, ellos → me, te, le, nos, les
        - el queso → me gusta el queso
        - las verduras → me gustan las verduras
    wanting-and-ordering:
      name: Querer y pedir
      shape:
        - quiero O
        - quisiera O , por favor
      notes: want-with(querer) stem-changes(querer) request-with(quisiera)
      forms:
        - querer → quiero, quieres, quiere, queremos, quieren
        - quiero → quisiera
        - queremos → quisiéramos
  sentences:
    liking-things.1:
      say: E me=i | V gusta=like@liked-thing-is-subject(gustar) | S el=DEFINITE@definite-for-general chocolate=chocolate .
      also: S E V
      not: me gusta > yo gusto / me gusto @liked-thing-is-subject(gustar) / me gustan @verb-agrees
    liking-things.2:
      say: ¿ E te=you | V gusta=like@liked-thing-is-subject(gustar) | S el=DEFINITE@definite-for-general queso=cheese ?
      also: S E V
      not: te gusta el > tú gustas el / te gustas el @liked-thing-is-subject(gustar) / te gusta @definite-for-general
    liking-things.3:
      say: E a=to mi=my hija=daughter | X no=not | Eb le=she@pronoun-repeats-noun(le) | V gustan=like@liked-thing-is-subject(gustar) | S las=DEFINITE verduras=vegetable+PLURAL .
      also: S X Eb V E / X Eb V (S E) / (E S) X Eb V
      not: le gustan > le gusta @liked-thing-is-subject(gustar) / les gustan @word-agrees-with(le,hija) / gustan le @pronoun-before-verb
    liking-things.4:
      say: E nos=we | V gusta=like@liked-thing-is-subject(gustar) | S este=this restaurante=restaurant .
      also: S E V
      not: nos gusta > nos gustamos / gustamos @liked-thing-is-subject(gustar) / nos gustan @verb-agrees
    liking-things.5:
      say: E a=to los=DEFINITE niños=child+PLURAL | Eb les=they@pronoun-repeats-noun(les) | V encanta=love@liked-thing-is-subject(encantar) | S el=DEFINITE helado=ice-cream .
      also: S Eb V E / Eb V (S E) / (E S) Eb V
    wanting-and-ordering.1:
      say: V quiero=want+i@want-with(querer) | O un=INDEFINITE sándwich=sandwich .
      not: quiero un > quiero a un / quiero de un @verb-takes-direct-object(querer) / quiero una @noun-gender(sándwich,MASCULINE)
      notes: subject-in-verb
    wanting-and-ordering.2:
      say: ¿ V quiere=want+you@want-with(querer) | S [ usted=you:usted+POLITE@polite-you(usted) ] | O azúcar=sugar ?
      also: S V O / V O S
      not: quiere > quieres / querer / quiero @verb-agrees
    wanting-and-ordering.3:
      say: S [ ella=she ] | X no=not | V quiere=want@want-with(querer) | O arroz=rice .
      not: no quiere > quiere no @negation-before-verb / no quiero / no quieren @verb-agrees
    wanting-and-ordering.4:
      say: V quisiera=want+i+POLITE@request-with(quisiera) | O una=INDEFINITE ensalada=salad , | X por_favor=please .
      also: X , V O / V , X , O
      notes: subject-in-verb
    wanting-and-ordering.5:
      say: V quisiéramos=want+we+POLITE@request-with(quisiéramos) | O jugo=juice , | X por_favor=please .
      also: X , V O / V , X , O
      notes: subject-in-verb
    story.1:
      say: S Sara=sara | V tiene=have>be | O hambre=hunger>hungry | L2 y=and | V2 quiere=want | O2 sopa=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V cocina=cook , | L2 pero=but | S2 su=his sopa=soup | V2 está=be:estar | C2 muy=very salada=salty+FEMININE .
      clauses: 2=main
    story.3:
      say: ¿ E te=you | V gusta=like | S mi=my sopa=soup ?
    story.4:
      say: E me=i | V gusta=like | S el=DEFINITE tazón=bowl .
    story.5:
      say: S Omar=omar | V prueba=taste-verb | O la=DEFINITE sopa=soup | L2 y=and | V2 llama=call | R2 a=to un=INDEFINITE restaurante=restaurant .
      clauses: 2=main
    story.6:
      say: V quisiéramos=want+we+POLITE | O una=INDEFINITE pizza=pizza , | X por_favor=please .
    story.7:
      say: S el=DEFINITE camarero=waiter | T ya=already | V sabe=know | O su=their dirección=address .
  questions:
    - ¿Qué le gusta a Sara? | El tazón. | La sopa. | El pan.
    - ¿Qué pide Omar? | Una pizza. | Una ensalada. | Arroz.

shopping:
  title: De compras
  patterns:
    what-kind:
      name: Decir de qué tipo
      shape: S V O
      notes: adjective-after-noun adjective-agrees
      forms:
        - blanco → una camisa blanca
        - nuevo → zapatos nuevos
        - bueno → un buen precio
    counting-and-amounts:
      name: Números y cantidades
      shape: S V O
      notes: plural-form adjective-agrees
      forms:
        - un tomate → tres tomates
        - agua → dos botellas de agua
        - mucho → muchas tiendas
        - dinero → un poco de dinero
  sentences:
    what-kind.1:
      say: V quiero=want+i | O una=INDEFINITE camisa=shirt blanca=white+FEMININE@adjective-after-noun .
      not: camisa blanca > blanco camisa @adjective-after-noun / camisa blanco / camisa blancas @adjective-agrees
      notes: subject-in-verb
    what-kind.2:
      say: S Nina=nina | V necesita=need | O zapatos=shoe+PLURAL nuevos=new+PLURAL@adjective-agrees .
      also: Nina necesita nuevos zapatos.
      not: nuevos > nuevo / nuevas / nueva @adjective-agrees
    what-kind.3:
      say: ¿ V tiene=have+you | S [ usted=you:usted+POLITE ] | O una=INDEFINITE caja=box grande=big@adjective-after-noun ?
      also: S V O / V O S
    what-kind.4:
      say: E@experiencer-first [ a=to ella=she ] | Eb le=she | V gusta=like | S el=DEFINITE vestido=dress rojo=red@adjective-after-noun .
      also: S Eb V E / Eb V (S E) / (E S) Eb V
      not: rojo > roja / rojos / rojas @adjective-agrees
    what-kind.5:
      say: S [ ese=that ] | V es=be | C un=INDEFINITE buen=good@form-of-word(bueno,buen) precio=price .
      also: ese es buen precio.
    counting-and-amounts.1:
      say: S Tom=tom | V compra=buy | O tres=three tomates=tomato+PLURAL@plural-form .
      not: tres tomates > tres tomate @plural-form / tomates tres @word-before-noun(tres) / tres de tomates @word-not-needed(de)
    counting-and-amounts.2:
      say: V necesitamos=need+we | O seis=six huevos=egg+PLURAL@plural-form .
      notes: subject-in-verb
    counting-and-amounts.3:
      say: V quisiera=want+i+POLITE | O dos=two botellas=bottle+PLURAL@plural-form de=of agua=water .
      not: botellas de agua > botella de agua @plural-form / botellas agua / agua botellas @word-needed(de)
      notes: subject-in-verb
    counting-and-amounts.4:
      say: V hay=exist | O@existing-thing-after-verb muchas=many+FEMININE@word-agrees-with(muchas,tiendas) tiendas=store+PLURAL | P en=on esta=this calle=street .
      also: P V O / V P O
      not: muchas > muchos / mucha @word-agrees-with(muchas,tiendas) / muy @word-for-this-sense(muchas,muy)
    counting-and-amounts.5:
      say: V tengo=have+i | O un_poco=a-little de=of@word-needed(de) dinero=money .
      not: un_poco de dinero > un_poco dinero @word-needed(de) / de dinero pocos / pocos de dinero @word-for-this-sense(un_poco,pocos)
      notes: subject-in-verb
    story.1:
      say: S Leo=leo | V quiere=want | O un=INDEFINITE abrigo=coat nuevo=new .
    story.2:
      say: S Mia=mia y=and él=he | V están=be:estar | P en=in una=INDEFINITE tienda=store cara=expensive+FEMININE .
    story.3:
      say: S Leo=leo | V se=REFLEXIVE prueba=try-on | O cinco=five abrigos=coat+PLURAL negros=black+PLURAL y=and cuatro=four azules=blue+PLURAL .
    story.4:
      say: X no=not | E le=he | V gustan=like | S estos=this abrigos=coat+PLURAL .
    story.5:
      say: T entonces=then | V ve=see+he | O un=INDEFINITE abrigo=coat marrón=brown | P en=on una=INDEFINITE silla=chair .
    story.6:
      say: ¡ V quiero=want+i | O este=this abrigo=coat tan=so-degree bonito=beautiful:bonito !
    story.7:
      say: X Leo=leo , | S ese=that | V es=be | C tu=your abrigo=coat viejo=old .
  questions:
    - ¿Cuántos abrigos negros se prueba Leo? | Cinco. | Cuatro. | Dos.
    - ¿Qué abrigo le gusta a Leo? | Su abrigo viejo. | Un abrigo azul. | El abrigo de Mia.

getting-to-know-you:
  title: Vamos a conocernos
  patterns:
    asking-what-who:
      name: Preguntar qué y quién
      shape:
        - ¿ qué V S ?
        - ¿ quién V … ?
      notes: question-word-first verb-after-question-word
      forms:
        - tú → ¿Cómo te llamas?
        - usted → ¿Cómo se llama?
    asking-where-when:
      name: Preguntar dónde y cuándo
      shape:
        - ¿ dónde V S ?
        - ¿ cuándo V S ?
      notes: question-word-first subject-after-verb-in-question be-for-state(estar)
  sentences:
    asking-what-who.1:
      say: ¿ O qué=what@question-word-first | V estudias=study+you | S [ tú=you ] ?
      also: S O V
      not: qué estudias > cuál estudias @word-for-this-sense(qué,cuál) / qué estudia / qué estudiar @verb-agrees
    asking-what-who.2:
      say: ¿ C cómo=how>what | V se=REFLEXIVE@reflexive-verb(se) llama=call-name:llamarse>name | S [ usted=you:usted+POLITE>your ] ?
      also: S C V
      not: cómo se llama > qué se llama @word-for-this-sense(cómo,qué) / cómo llama @reflexive-verb(se) / cómo se llamas @verb-agrees
    asking-what-who.3:
      say: ¿ C quién=who@question-word-first | V es=be | S esa=that mujer=woman alta=tall+FEMININE ?
      also: S C V
    asking-what-who.4:
      say: ¿ O qué=what@question-word-first | V significa=mean | S esta=this palabra=word ?
      also: S O V
      not: qué significa esta palabra > qué esta palabra significa @verb-after-question-word / cuál significa esta palabra @word-for-this-sense(qué,cuál) / qué significan esta palabra @verb-agrees
    asking-what-who.5:
      say: ¿ S quién=who@question-word-first | V tiene=have | O una=INDEFINITE pregunta=question ?
    asking-where-when.1:
      say: ¿ P dónde=where@question-word-first | V vives=live+you | S [ tú=you ] ?
      also: S P V
      not: vives tú > vive tú / vivir tú @verb-agrees / eres vives tú @word-not-needed(eres)
    asking-where-when.2:
      say: ¿ T cuándo=when@question-word-first | V empieza=start | S la=DEFINITE fiesta=party ?
      also: S T V
      not: empieza la fiesta > la fiesta empieza @verb-after-question-word / empiezan la fiesta / empezar la fiesta @verb-agrees
    asking-where-when.3:
      say: ¿ P dónde=where@question-word-first | V está=be:estar@be-for-state(estar) | S el=DEFINITE baño=restroom ?
      also: S P V
      not: está el baño > el baño está @verb-after-question-word / hay el baño @word-for-this-sense(está,hay) / están el baño @verb-agrees
    asking-where-when.4:
      say: ¿ T cuándo=when@question-word-first | V cierra=close | S la=DEFINITE biblioteca=library ?
      also: S T V
    asking-where-when.5:
      say: ¿ P dónde=where@question-word-first | V están=be:estar | S nuestros=our invitados=guest+PLURAL ?
      also: S P V
      not: están > son @be-for-state(estar) / está @verb-agrees / hay @word-for-this-sense(están,hay)
    story.1:
      say: S Leo=leo | V habla=talk | M con=with una=INDEFINITE mujer=woman | P en=on el=DEFINITE tren=train .
    story.2:
      say: ¿ P dónde=where | V trabaja=work | S usted=you:usted+POLITE ?
    story.3:
      say: V trabajo=work+i | P en=in una=INDEFINITE oficina=office | Pb cerca=near del=of+DEFINITE puente=bridge viejo=old .
    story.4:
      say: S mi=my hermana_menor=younger-sister | X también=also | V trabaja=work | P allí=there , ¡ | L2 y=and | S2 su=her jefa=boss+FEMININE | V2 es=be | C2 muy=very estricta=strict+FEMININE !
      clauses: 2=main
    story.5:
      say: ¿ C cómo=how>what | V se=REFLEXIVE llama=call-name:llamarse>name | S su=your:su hermana_menor=younger-sister ?
    story.6:
      say: V se=REFLEXIVE llama=call-name:llamarse>name | C Mia=mia .
    story.7:
      say: S yo=i | V soy=be | C esa=that jefa=boss+FEMININE tan=so-degree estricta=strict+FEMININE .
  questions:
    - ¿Dónde está la oficina? | Cerca del puente. | Cerca de la biblioteca. | Cerca del hotel.
    - ¿Quién es la mujer del tren? | La jefa de Mia. | La médica de Mia. | La vecina de Mia.

in-town:
  title: En la ciudad
  patterns:
    going-and-coming:
      name: Ir a un lugar y venir de él
      shape:
        - S V a P
        - S V de P
      notes: destination-marker(a) source-marker(de) contraction(a,el)
      forms:
        - ir → voy, vas, va, vamos, van
        - a + el → al
        - de + el → del
    giving-instructions:
      name: Dar instrucciones
      shape:
        - V O
        - no V O
      notes: command-form form-matches-listener negative-command-with(no)
      forms:
        - tú → mira, abre
        - usted → mire, abra
        - ustedes → miren, abran
        - olvida → no olvides
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V va=go | P al=to+DEFINITE@contraction(a,el) mercado=market .
      not: al > a el @contraction(a,el) / en el / el @destination-marker(a)
    going-and-coming.2:
      say: S este=this tren=train | V viene=come | P de=from@source-marker(de) París=paris .
      also: P V S
      not: de París > París @source-marker(de) / París de @word-before-noun(de) / de la París @word-not-needed(la)
    going-and-coming.3:
      say: ¿ S este=this autobús=bus | V va=go | P al=to+DEFINITE@contraction(a,el) aeropuerto=airport ?
      also: V (S P)
    going-and-coming.4:
      say: V vamos=go+we | P a=to@destination-marker(a) la=DEFINITE playa=beach | T los=DEFINITE sábados=saturday+PLURAL .
      also: T V P / V T P
      not: a la > en la / la @destination-marker(a) / al @noun-gender(playa,FEMININE)
      notes: subject-in-verb
    going-and-coming.5:
      say: V camino=walk+i | P de=from@source-marker(de) la=DEFINITE estación=station | Pb a=to@destination-marker(a) la=DEFINITE oficina=office .
      also: P Pb V / P V Pb
      notes: subject-in-verb
    giving-instructions.1:
      say: V abra=open+IMPERATIVE+POLITE@command-form | O la=DEFINITE puerta=door , | X por_favor=please .
      also: X , V O / V , X , O
      not: abra > abre / abras @form-matches-listener / abriendo @command-form
    giving-instructions.2:
      say: V gire=turn+IMPERATIVE+POLITE@command-form | P a=to la=DEFINITE derecha=right-direction | Pb en=at la=DEFINITE esquina=corner .
      also: Pb , V P / V Pb P
    giving-instructions.3:
      say: V mira=look+IMPERATIVE@command-form | O el=DEFINITE mapa=map .
      not: mira el > mira a el @verb-takes-direct-object(mirar) / mira la @noun-gender(mapa,MASCULINE) / mires el @command-form
    giving-instructions.4:
      say: ¡ X no=not@negative-command-with(no) | V olvides=forget+IMPERATIVE+SUBJUNCTIVE@form-needed(SUBJUNCTIVE) | O tu=your boleto=ticket !
      not: no olvides > no olvida / no olvidas @form-needed(SUBJUNCTIVE) / olvides no @negation-before-verb
    giving-instructions.5:
      say: V esperen=wait+IMPERATIVE+you-plural@form-matches-listener | P aquí=here , | X por_favor=please .
      also: X , V P / V , X , P
      not: esperen > espera / espere @form-matches-listener / esperando @command-form
    story.1:
      say: S Mia=mia | V va=go | P al=to+DEFINITE parque=park | M con=with el=DEFINITE perro=dog de=of Tom=tom .
    story.2:
      say: V olvida=forget+she | O el=DEFINITE camino=way-route a=to casa=home | L2 y=and | V2 llama=call | O2 a=OBJECT Tom=tom .
      clauses: 2=main
    story.3:
      say: X no=not | V te=REFLEXIVE preocupes=worry+IMPERATIVE , | V2 sigue=follow+IMPERATIVE | O2 al=OBJECT+DEFINITE perro=dog .
      clauses: 2=main
    story.4:
      say: S el=DEFINITE perro=dog | V corre=run | P del=from+DEFINITE parque=park | Pb al=to+DEFINITE mercado=market .
    story.5:
      say: P allí=there | S el=DEFINITE perro=dog | V se=REFLEXIVE sienta=sit-down>sit | L2 y=and | V2 mira=look | O2 un=INDEFINITE hueso=bone grande=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V espera=wait | T diez=ten minutos=minute+PLURAL | L2 y=and | T2 luego=then:luego | V2 compra=buy | O2 el=DEFINITE hueso=bone .
      clauses: 2=main
    story.7:
      say: ¡ T ahora=now | S el=DEFINITE perro=dog | X sí=EMPHASIS | V recuerda=remember | O el=DEFINITE camino=way-route a=to casa=home !
  questions:
    - ¿Adónde corre el perro? | Al mercado. | A la estación. | A la playa.
    - ¿Qué compra Mia? | Un hueso. | Un mapa. | Un boleto.

free-time:
  title: Tiempo libre
  patterns:
    being-able:
      name: Decir qué sabes o puedes hacer
      shape: S V Vb
      notes: skill-or-possibility(saber,poder) one-verb-changes
      forms:
        - saber → sé, sabes, sabe, sabemos, saben
        - poder → puedo, puedes, puede, podemos, pueden
    how-often:
      name: Decir con qué frecuencia
      shape:
        - S V T
        - S siempre V O
      notes: present-for-habit frequency-before-verb time-after-verb
      forms:
        - día → todos los días
        - semana → una vez por semana
  sentences:
    being-able.1:
      say: V sé=know+i>can+i@skill-or-possibility(saber,poder) | Vb nadar=swim+INFINITIVE .
      not: nadar > nado / nadando @verb-form-after(saber,INFINITIVE) / a nadar @word-not-needed(a)
      notes: subject-in-verb
    being-able.2:
      say: S Omar=omar | V sabe=know>can@skill-or-possibility(saber,poder) | Vb tocar=play-music+INFINITIVE | O [ la=DEFINITE ] guitarra=guitar .
      not: sabe tocar > sabe toca @one-verb-changes / sabe jugar @word-for-this-sense(tocar,jugar) / conoce tocar @word-for-this-sense(saber,conocer)
    being-able.3:
      say: ¿ V sabes=know+you>can+you@skill-or-possibility(saber,poder) | Vb bailar=dance+INFINITIVE ?
      not: sabes bailar > sabes bailas @one-verb-changes / sabes a bailar @word-not-needed(a) / conoces bailar @word-for-this-sense(saber,conocer)
      notes: subject-in-verb
    being-able.4:
      say: S mi=my padre=father | X no=not | V sabe=know>can@skill-or-possibility(saber,poder) | Vb cantar=sing+INFINITIVE .
    being-able.5:
      say: V podemos=can+we@skill-or-possibility(saber,poder) | Vb venir=come+INFINITIVE | T mañana=tomorrow .
      also: T V Vb
      not: venir > venimos @one-verb-changes / a venir @word-not-needed(a) / viniendo @verb-form-after(poder,INFINITIVE)
      notes: subject-in-verb
    how-often.1:
      say: S Leo=leo | V viaja=travel@present-for-habit | T a_menudo=often .
      also: T S V / S T V
      not: viaja > viajan / viajar @verb-agrees / es viaja @word-not-needed(es)
    how-often.2:
      say: V leo=read+i@present-for-habit | T todos=all+PLURAL>every los=DEFINITE días=day+PLURAL .
      also: T V
      not: todos los días > todos días @word-needed(los) / todas las días @noun-gender(día,MASCULINE) / los todos días @word-before-word(todos,los)
      notes: subject-in-verb
    how-often.3:
      say: T a_veces=sometimes | V vemos=watch+we@present-for-habit | O películas=movie+PLURAL antiguas=old:antiguo+FEMININE+PLURAL .
      also:
        - V (T O)
        - a veces vemos antiguas películas.
      notes: subject-in-verb
    how-often.4:
      say: S [ ella=she ] | T siempre=always | V escucha=listen@present-for-habit | O música=music | P en=in el=DEFINITE coche=car .
      also:
        - (S T V / T S V / S V T) O P
        - P (S T V / T S V / S V T) O
        - S V O (T P) / S P (T V) O
        - S T V P O
      not: escucha música > escucha a música / escucha de música @verb-takes-direct-object(escuchar) / escuchan música @verb-agrees
    how-often.5:
      say: S [ ellas=they+FEMININE ] | V juegan=play+they@present-for-habit | O [ al=to+DEFINITE ] tenis=tennis | T una=one vez=time-occasion>once por=every:por semana=week .
      also: T S V O / S V T O / S T V O
      not: una vez > un vez @noun-gender(vez,FEMININE) / un tiempo @word-for-this-sense(vez,tiempo) / vez una @word-before-noun(una)
    story.1:
      say: S Nina=nina | V va=go | T a_menudo=often | P al=to+DEFINITE río=river , | L2 pero=but | X2 no=not | V2 sabe=know+she>can+she | V2b nadar=swim+INFINITIVE .
      clauses: 2=main
    story.2:
      say: S el=DEFINITE señor_Silva=mr-silva | V nada=swim | P allí=there | T todas=all>every las=DEFINITE mañanas=morning+PLURAL .
    story.3:
      say: ¿ R me=i | V puede=can+you | Vb enseñar=teach+INFINITIVE ?
    story.4:
      say: "X sí=yes , | L pero=but | S yo=i | Xb también=also | V necesito=need | O ayuda=help-noun : | X2 no=not | V2 sé=know+i>can+i | V2b enviar=send+INFINITIVE | O2 fotos=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: V practican=practice-verb+they | M juntos=together | T todos=all>every los=DEFINITE sábados=saturday+PLURAL .
    story.6:
      say: T ahora=now | S Nina=nina | V sabe=know>can | Vb nadar=swim+INFINITIVE .
    story.7:
      say: ¡ L y=and | S el=DEFINITE señor_Silva=mr-silva | V envía=send | O veinte=twenty fotos=photo+PLURAL de=of su=his gato=cat | T todos=all>every los=DEFINITE días=day+PLURAL !
  questions:
    - ¿Con qué frecuencia practican juntos Nina y el señor Silva? | Todos los sábados. | Todas las mañanas. | Todos los domingos.
    - ¿Qué hay en las fotos del señor Silva? | Su gato. | Su jardín. | El río.
