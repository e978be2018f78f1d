people-and-things:
  title: Personas y cosas
  patterns:
    one-who-does:
      name: Describir a alguien o algo por lo que hace
      shape: … que V O
      notes: relative-with(que) relative-after-noun word-never-changes(que)
      forms: conozco a alguien que habla → busco a alguien que hable
    thing-acted-on:
      name: Describir algo por lo que se hace con ello
      shape: … que V S
      notes: relative-with(que) word-needed(que) relative-after-noun
  sentences:
    one-who-does.1:
      say: V conozco=know-person+i | O [ a=OBJECT@animate-object ] un=INDEFINITE mecánico=mechanic | S2 que=RELATIVE@relative-with(que) | V2 repara=repair | O2 motos=motorcycle+PLURAL antiguas=old:antiguo+FEMININE+PLURAL .
      clauses: 2=in-O
      also: conozco a un mecánico que repara antiguas motos.
      not: que > quién / cual / qué @relative-with(que)
    one-who-does.2:
      say: S la=DEFINITE mujer=woman | S2 que=RELATIVE@relative-with(que) | V2 vive=live | P2 arriba=upstairs | V es=be | C arquitecta=architect+FEMININE .
      clauses: 2=in-S
      also: V C S S2 V2 P2
      not: que vive > quien vive / viviendo @relative-with(que) / que ella vive @word-not-needed(ella)
    one-who-does.3:
      say: ¿ V es=be | S este=this | C el=DEFINITE ferri=ferry | S2 que=RELATIVE@relative-with(que) | V2 va=go | P2 a=to la=DEFINITE isla=island ?
      clauses: 2=in-C
      also:
        - S V C S2 V2 P2 / C S2 V2 P2 V S
        - ¿este ferri es el que va a la isla?
        - ¿es este ferri el que va a la isla?
    one-who-does.4:
      say: V necesitamos=need+we | O voluntarios=volunteer+PLURAL | S2 que=RELATIVE@relative-with(que) | V2 hablen=speak+SUBJUNCTIVE@subjunctive-for-unreal | O2 dos=two idiomas=language+PLURAL | M2 con=with fluidez=fluently .
      clauses: 2=in-O
      also: V O S2 V2 M2 O2
      not: que hablen > quienes hablen @relative-with(que) / que hable / que hablar @verb-agrees
    one-who-does.5:
      say: S mis=my vecinos=neighbor+PLURAL | V tienen=have | O un=INDEFINITE cachorro=puppy | S2 que=RELATIVE@relative-with(que) | V2 ladra=bark | T2 toda=all la=DEFINITE noche=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
    thing-acted-on.1:
      say: S la=DEFINITE tarta=pie | O2 que=RELATIVE@relative-with(que) | V2@verb-after-opener horneó=bake+PAST | S2 Tom=tom | V está=be:estar | C deliciosa=delicious+FEMININE .
      clauses: 2=in-S
      also: S O2 S2 V2 V C / V C S O2 (V2 S2)
      not: que horneó > horneó @word-needed(que) / cual horneó / quien horneó @relative-with(que)
    thing-acted-on.2:
      say: X no=not | V puedo=can+i | Vb abrir=open+INFINITIVE | O el=DEFINITE documento=document | O2 que=RELATIVE@relative-with(que) | S2 [ usted=you:usted+POLITE ] | V2 envió=send+PAST+you .
      clauses: 2=in-O
      also:
        - X V Vb O O2 V2 S2
        - el documento que usted envió no lo puedo abrir.
      not: documento que > documento @word-needed(que) / documento qué / documento lo que @relative-with(que)
    thing-acted-on.3:
      say: S Sara=sara | V lleva=wear | O el=DEFINITE collar=necklace | O2 que=RELATIVE@relative-with(que) | R2 le=she | V2 regaló=give:regalar+PAST | S2 Omar=omar .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2
    thing-acted-on.4:
      say: S el=DEFINITE contador=accountant | O2 que=RELATIVE@relative-with(que) | V2@verb-after-opener contratamos=hire+PAST+we | V es=be | C muy=very confiable=reliable .
      clauses: 2=in-S
      also: V C S O2 V2
    thing-acted-on.5:
      say: ¿ P dónde=where | V están=be:estar | S los=DEFINITE recuerdos=souvenir+PLURAL | O2 que=RELATIVE@relative-with(que) | V2@verb-after-opener compraste=buy+PAST+you ?
      clauses: 2=in-S
      also: S O2 V2 , ¿ P V
      not: que compraste > compraste @word-needed(que) / cuales compraste / quienes compraste @relative-with(que)
    story.1:
      say: S Mia=mia | X no=not | V encuentra=find | O los=DEFINITE guantes=glove+PLURAL | O2 que=RELATIVE | V2 tejió=knit+PAST+she | T2 el=DEFINITE invierno=winter pasado=last-previous .
      clauses: 2=in-O
    story.2:
      say: R le=he>mr-silva | V pregunta=ask+she | Rb al=to+DEFINITE señor_Silva=mr-silva , el=DEFINITE vecino=neighbor | S2 que=RELATIVE | V2 se=REFLEXIVE fija=notice:fijarse | O2 en=in todo=everything .
      clauses: 2=in-Rb
    story.3:
      say: V conozco=know-person+i | O a=OBJECT una=INDEFINITE ladrona=thief+FEMININE | S2 que=RELATIVE | V2 roba=steal | O2 cosas=thing+PLURAL suaves=soft+PLURAL y=and calentitas=warm:calentito+FEMININE+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P en=in su=his sótano=basement , | S tres=three gatitos=kitten+PLURAL diminutos=tiny+PLURAL | V duermen=sleep | Pb sobre=on:sobre los=DEFINITE guantes=glove+PLURAL .
    story.5:
      say: S Mia=mia | V perdona=forgive | O a=OBJECT la=DEFINITE madre=mother | L2 y=and | X2 además=also:además | R2 le=she | V2 lleva=bring:llevar | O2 una=INDEFINITE bufanda=scarf .
      clauses: 2=main
  questions:
    - ¿Dónde están los guantes? | En un sótano. | En un jardín. | Debajo de una cama.
    - ¿Qué le lleva Mia a la gata? | Una bufanda. | Un poco de leche. | Una almohada.

arrangements:
  title: Ponerse de acuerdo
  patterns:
    real-condition:
      name: Decir qué pasa si se cumple una condición
      shape:
        - si S V , S V
        - S V si S V
      notes: condition-with(si) present-for-future
      forms:
        - si llueve → cancelaremos
        - si empeora → llámeme
    exception-or-requirement:
      name: Indicar la única excepción o el único requisito
      shape:
        - S V a menos que S V
        - S V siempre que S V
      notes: unless-with(a_menos_que) provided-with(siempre_que) form-needed(SUBJUNCTIVE)
      forms:
        - es → sea
        - está → esté
        - hay → haya
        - tenemos → tengamos
  sentences:
    real-condition.1:
      say: L2 si=if@condition-with(si) | V2 llueve=rain-verb@present-for-future | T2 mañana=tomorrow , | V cancelaremos=cancel+FUTURE+we | O el=DEFINITE pícnic=picnic .
      also:
        - L2 T2 V2 , V O / V O L2 (V2 T2) / T2 , L2 V2 , V O
        - V O T2 L2 V2
      not: llueve > lloverá / llueva / llovería @present-for-future
    real-condition.2:
      say: L2 si=if@condition-with(si) | V2 se=REFLEXIVE inscribe=register+you | T2 hoy=today , | V obtendrá=get:obtener+FUTURE+you | O un=INDEFINITE descuento=discount .
      also: L2 T2 V2 , V O / V O L2 (V2 T2)
      not: inscribe > inscribirá / inscriba / inscribiría @present-for-future
    real-condition.3:
      say: V llámeme=call+IMPERATIVE+i | T inmediatamente=immediately | L2 si=if@condition-with(si) | S2 el=DEFINITE dolor=pain | V2 empeora=become:empeorar+bad .
      also: V T L2 V2 S2 / L2 (S2 V2) , (V T)
    real-condition.4:
      say: L2 si=if@condition-with(si) | S2 Leo=leo | V2 consigue=get | O2 la=DEFINITE visa=visa , | V volará=fly+FUTURE+he | P a=to [ la=DEFINITE ] India=india .
      also:
        - V P L2 S2 V2 O2 / S2 V P L2 V2 O2 / L2 V2 O2 , S2 V P / S2 , L2 V2 O2 , V P
        - L2 V2 S2 O2 , V P
      not: consigue > conseguirá / consiga / conseguiría @present-for-future
    real-condition.5:
      say: ¿ V puedo=can+i | Vb obtener=get:obtener+INFINITIVE | O un=INDEFINITE reembolso=refund | L2 si=if@condition-with(si) | S2 las=DEFINITE sandalias=sandal+PLURAL | X2 no=not | E2 [ me=i ] | V2 quedan_bien=fit ?
      also:
        - V Vb O L2 X2 E2 V2 S2
        - L2 (S2 X2-E2-V2) , ¿ V Vb O
    exception-or-requirement.1:
      say: X no=not | O te=you | V llamaré=call+FUTURE+i | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 sea=be+SUBJUNCTIVE | C2 urgente=urgent .
      also: L2 V2 C2 , X O V
      not: sea > es / será / ser @verb-form-after(a_menos_que,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: V puedes=may-allowed+you | Vb usar=use+INFINITIVE>borrow | O mi=my camioneta=van | L2 siempre_que=as-long-as@provided-with(siempre_que) | V2 conduzcas=drive+SUBJUNCTIVE+you | M2 con=with cuidado=carefully .
      also: L2 V2 M2 , V Vb O
      not: conduzcas > conducirás / conducir / conduciendo @form-needed(SUBJUNCTIVE)
    exception-or-requirement.3:
      say: X no=not | V conseguiremos=get+FUTURE+we | O mesa=table | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 tengamos=have+SUBJUNCTIVE+we | O2 reserva=reservation .
      also: L2 V2 O2 , X V O
      not: tengamos > tenemos / tendremos / tener @verb-form-after(a_menos_que,SUBJUNCTIVE)
    exception-or-requirement.4:
      say: S cualquier=any albergue=hostel | V está=be:estar | C bien=well>fine-acceptable | L2 siempre_que=as-long-as@provided-with(siempre_que) | V2 esté=be:estar+SUBJUNCTIVE | C2 limpio=clean .
      also: L2 V2 C2 , (S V-C) / S , L2 V2 C2 , V C / V C S L2 V2 C2
    exception-or-requirement.5:
      say: S la=DEFINITE orquesta=orchestra | V tocará=play-music+FUTURE | P al_aire_libre=outdoors | L2 a_menos_que=unless@unless-with(a_menos_que) | V2 haya=exist+SUBJUNCTIVE | O2 tormenta=storm .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P
      not: haya > hay / habrá / haber @verb-form-after(a_menos_que,SUBJUNCTIVE)
    story.1:
      say: L2 si=if | V2 cuidas=babysit:cuidar+you | O2 a=OBJECT la=DEFINITE niña=child+FEMININE>babysit | T2 el=DEFINITE sábado=saturday , | R te=you | V preparo=prepare+i>cook+i | O la=DEFINITE cena=dinner .
    story.2:
      say: S Nina=nina | V duda=hesitate | L2 porque=because | T2 todavía=still | V2 recuerda=remember+she | O2 su=his horrible=horrible sopa=soup de=of repollo=cabbage .
    story.3:
      say: S Sara=sara y=and yo=i | V nos=REFLEXIVE perderemos=miss-event+FUTURE | O el=DEFINITE concierto=concert de=of jazz=jazz | L2 a_menos_que=unless | O2 nos=we | V2 ayudes=help+SUBJUNCTIVE+you .
    story.4:
      say: ¡ V iré=go+FUTURE+i>come+i , | L2 siempre_que=as-long-as | V2 prometas=promise+SUBJUNCTIVE+you | X3 no=not | V3 cocinar=cook+INFINITIVE !
      clauses: 3=O2
    story.5:
      say: T el=DEFINITE sábado=saturday , | S Omar=omar | V pide=order | O pizza=pizza | L2 y=and | S2 su=his hija=daughter | R2 le=she>nina | V2 da_las_gracias=thank:dar_las_gracias | R2b a=to Nina=nina | M2 de_corazón=warmly:de_corazón .
      clauses: 2=main
  questions:
    - ¿Adónde quieren ir Omar y Sara? | A un concierto. | A una boda. | A un restaurante.
    - ¿Qué tiene que prometer Omar? | No cocinar. | No llegar tarde. | No cantar.

what-happened:
  title: Lo que pasó
  patterns:
    background-and-event:
      name: Decir qué estaba pasando cuando ocurrió algo
      shape:
        - estaba Vb cuando V S
        - mientras S V , S V
      notes: background-and-event(estaba_planchando,sonó) imperfective-for-ongoing perfective-for-whole
      forms:
        - jugar → jugaba, jugó
        - dormir → dormía, durmió
        - planchar → estaba planchando
    before-after-doing:
      name: Situar una acción antes o después de otra
      shape:
        - V O antes de V
        - después de V , S V
        - después de que S V
      notes: before-with(antes_de) after-with(después_de) verb-form-after(de,INFINITIVE)
      forms:
        - tocas → antes de tocar
        - se derrite → después de que se derrita
  sentences:
    background-and-event.1:
      say: V estaba=PROGRESSIVE+IMPERFECT+i@background-and-event(estaba_planchando,sonó) | Vb planchando=iron-verb+GERUND | O una=INDEFINITE camisa=shirt | L2 cuando=when-link | V2 sonó=ring-verb+PAST | S2 el=DEFINITE teléfono=phone .
      also: V Vb O L2 S2 V2 / L2 (V2 S2) , V Vb O / L2 V Vb O , (V2 S2)
      not: estaba planchando > estoy planchando @tense-matches-time / era planchando @progressive-with(estar) / estaba planchar @form-needed(GERUND)
    background-and-event.2:
      say: S Nina=nina | V se=REFLEXIVE lastimó=hurt-injure+PAST | O la=DEFINITE muñeca=wrist | L2 mientras=while | V2 jugaba=play+IMPERFECT+she@background-and-event(jugaba,se_lastimó) | O2 [ al=to+DEFINITE ] tenis=tennis .
      also:
        - L2 V2 O2 , S V O / L2 S V2 O2 , V O / S , L2 V2 O2 , V O
        - Nina se lastimó la muñeca jugando al tenis.
        - jugando al tenis, Nina se lastimó la muñeca.
      not: jugaba > juega @tense-matches-time / jugando / jugado @form-needed(IMPERFECT)
    background-and-event.3:
      say: V estábamos=PROGRESSIVE+IMPERFECT+we@background-and-event(estábamos_cruzando,se_paró) | Vb cruzando=cross+GERUND | O el=DEFINITE puente=bridge | L2 cuando=when-link | V2 se=REFLEXIVE paró=stop:pararse+PAST | S2 el=DEFINITE motor=engine .
      also: V Vb O L2 S2 V2 / L2 (V2 S2) , V Vb O / L2 V Vb O , (V2 S2)
    background-and-event.4:
      say: L2 mientras=while | S2 todos=everyone | V2 dormían=sleep+IMPERFECT@background-and-event(dormían,entró) , | S un=INDEFINITE ladrón=burglar | V entró=enter+PAST | P en=in la=DEFINITE casa=house .
      also: L2 (S2 V2) , (S V P / V (S P)) / (S V P / V (S P)) L2 (S2 V2)
      not: dormían > duermen @tense-matches-time / dormía @verb-agrees / dormir @form-needed(IMPERFECT)
    background-and-event.5:
      say: ¿ O qué=what | V estaba=PROGRESSIVE+IMPERFECT+you@background-and-event(estaba_haciendo,oyó) | Vb haciendo=do+GERUND | L2 cuando=when-link | V2 oyó=hear+PAST+you | O2 la=DEFINITE explosión=explosion ?
      also: L2 V2 O2 , ¿ O V Vb
    before-after-doing.1:
      say: V lávate=wash:lavarse+IMPERATIVE | O las=DEFINITE manos=hand+PLURAL | L2 antes=before@before-with(antes_de) de=of | V2 tocar=touch+INFINITIVE | O2 la=DEFINITE herida=wound .
      also: L2 V2 O2 , V O
      not: de tocar > tocar @word-needed(de) / de tocas / de tocando @verb-form-after(de,INFINITIVE)
    before-after-doing.2:
      say: L2 después=after@after-with(después_de) de=of | V2 deshacer=unpack:deshacer+INFINITIVE | O2 la=DEFINITE maleta=suitcase , | S Mia=mia | V durmió=sleep+PAST>take | O una=INDEFINITE siesta=nap corta=short+FEMININE .
      also:
        - S V O L2 V2 O2 / S , L2 V2 O2 , V O
        - después de deshacer la maleta, Mia durmió una corta siesta.
        - Mia durmió una corta siesta después de deshacer la maleta.
      not: de deshacer > deshacer @word-needed(de) / de deshaciendo / de deshizo @verb-form-after(de,INFINITIVE)
    before-after-doing.3:
      say: T siempre=always | V consulto=check:consultar+i | O el=DEFINITE pronóstico=forecast | L2 antes=before@before-with(antes_de) de=of | V2 ir=go+INFINITIVE | V2b a=to pescar=fish-verb+INFINITIVE .
      also: L2 V2 V2b , (T V) O / V (T O) L2 V2 V2b / T , L2 V2 V2b , V O
    before-after-doing.4:
      say: L2 después=after@after-with(después_de_que) [ de=of ] que=that-clause | V2 se=REFLEXIVE derrita=melt+SUBJUNCTIVE@subjunctive-for-future(después_de_que) | S2 la=DEFINITE mantequilla=butter , | V añade=add+IMPERATIVE | O los=DEFINITE demás=other:demás ingredientes=ingredient+PLURAL .
      also: L2 S2 V2 , V O / V O L2 (V2 S2)
    before-after-doing.5:
      say: V discutieron=discuss+PAST+they | O el=DEFINITE acuerdo=agreement | L2 antes=before@before-with(antes_de) de=of | V2 firmar=sign+INFINITIVE | O2 ~lo=it .
      also:
        - L2 V2 O2 , V O
        - antes de firmar el acuerdo, lo discutieron.
      not: de firmar ~lo > firmar ~lo @word-needed(de) / de lo firmar @pronoun-attached-after-verb / de lo firmaron @verb-form-after(de,INFINITIVE)
    story.1:
      say: S Leo=leo | V estaba=PROGRESSIVE+IMPERFECT | Vb esperando=wait+GERUND | P en=at el=DEFINITE aeropuerto=airport | M con=with Mia=mia | L2 cuando=when-link | V2 se_dio_cuenta=notice:darse_cuenta+PAST+he | O2 de=of un=INDEFINITE problema=problem .
    story.2:
      say: L2 antes=before de=of | V2 salir=leave+INFINITIVE | P2 de=from casa=home | V puse=put+PAST+i | O el=DEFINITE pasaporte=passport | P en=in un=INDEFINITE lugar=place seguro=safe , | L3 pero=but ¿ | P3 dónde=where ?
      clauses: 3=main
    story.3:
      say: L2 después=after de=of | V2 registrar=search-through+INFINITIVE | O2 todo=all el=DEFINITE equipaje=luggage de=of Leo=leo , | S Mia=mia | V suspiró=sigh+PAST | L3 y=and | V3 se=REFLEXIVE sentó=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V estaba=PROGRESSIVE+IMPERFECT | Vb llamando=call+GERUND | O un=INDEFINITE taxi=taxi | L2 cuando=when-link , | T2 de_repente=suddenly , | S2 ella=she | V2 soltó_una_risita=giggle+PAST .
    story.5:
      say: ¿ O qué=what | V tienes=have+you>hold+you | P en=in la=DEFINITE otra=other mano=hand ?
  questions:
    - ¿Dónde estaba el pasaporte? | En la mano de Leo. | En el equipaje de Leo. | En casa de Leo.
    - ¿Qué estaba haciendo Leo cuando Mia se rio? | Estaba llamando un taxi. | Estaba comprando un boleto. | Estaba abriendo una maleta.

goals:
  title: Objetivos
  patterns:
    own-purpose:
      name: Decir para qué haces algo
      shape: S V O para V O
      notes: purpose-with(para) verb-form-after(para,INFINITIVE) shared-subject
    purpose-for-others:
      name: Hacer algo por otra persona
      shape: S V para que S V
      notes: purpose-for-other-with(para_que) verb-form-after(para_que,SUBJUNCTIVE) tense-matches-time
      forms:
        - habla → para que pueda
        - habló → para que pudiera
  sentences:
    own-purpose.1:
      say: S Tom=tom | V está=PROGRESSIVE | Vb ahorrando=save-money+GERUND | O [ dinero=money ] | L2 para=so-that@purpose-with(para) | V2 abrir=open+INFINITIVE | O2 un=INDEFINITE restaurante=restaurant .
      also: L2 V2 O2 , S V Vb O / S , L2 V2 O2 , V Vb O
      not: para abrir > abrir @purpose-with(para) / para abre / para abriendo @verb-form-after(para,INFINITIVE)
    own-purpose.2:
      say: V hago=do+i | O yoga=yoga | L2 para=so-that@purpose-with(para) | V2 reducir=reduce+INFINITIVE | O2 el=DEFINITE estrés=stress .
      also: L2 V2 O2 , V O
      not: para reducir > a reducir @purpose-with(para) / para reduzco @verb-form-after(para,INFINITIVE) / para que reducir @word-not-needed(que)
    own-purpose.3:
      say: S Nina=nina | V estudia=study | M mucho=much>hard-adv | L2 para=so-that@purpose-with(para) | V2 conseguir=get+INFINITIVE | O2 una=INDEFINITE beca=scholarship .
      also: L2 V2 O2 , S V M / S , L2 V2 O2 , V M
    own-purpose.4:
      say: V subimos=climb+PAST+we | O la=DEFINITE colina=hill | L2 para=so-that@purpose-with(para) | V2 ver=watch+INFINITIVE | O2 el=DEFINITE amanecer=sunrise .
      also: L2 V2 O2 , V O
      not: ver > vemos / vimos / viendo @verb-form-after(para,INFINITIVE)
    own-purpose.5:
      say: V presione=press+IMPERATIVE+POLITE | O el=DEFINITE botón=button verde=green | L2 para=so-that@purpose-with(para) | V2 confirmar=confirm+INFINITIVE | O2 el=DEFINITE pago=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V hable=speak+IMPERATIVE+POLITE | M despacio=slowly | L2 para=so-that@purpose-for-other-with(para_que) que=that-clause | S2 [ yo=i ] | V2 pueda=can+SUBJUNCTIVE | V2b traducirlo=translate+INFINITIVE+it | O2 todo=everything .
      also: V M L2 V2 S2 V2b O2 / L2 (S2 V2) V2b O2 , V M
      not: pueda > puedo / poder / podré @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S Omar=omar | V cerró=close+PAST | O las=DEFINITE cortinas=curtain+PLURAL | L2 para=so-that@purpose-for-other-with(para_que) que=that-clause | S2 Sara=sara | V2 pudiera=can+PAST+SUBJUNCTIVE | V2b dormir=sleep+INFINITIVE .
      also:
        - S V O L2 V2 V2b S2 / L2 S2 V2 V2b , S V O
        - S , L2 S2 V2 V2b , V O / L2 V2 V2b S2 , S V O
      not: pudiera > podía / pudo / podría @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.3:
      say: V sostendré=hold+FUTURE+i | O la=DEFINITE escalera=ladder | L2 para=so-that@purpose-for-other-with(para_que) que=that-clause | S2 [ usted=you:usted+POLITE ] | X2 no=not | V2 se=REFLEXIVE caiga=fall+SUBJUNCTIVE .
      also: V O L2 X2 V2 S2 / L2 (S2 X2-V2) , V O
      not: caiga > cae / caerá / caer @verb-form-after(para_que,SUBJUNCTIVE)
    purpose-for-others.4:
      say: V estamos=PROGRESSIVE+we | Vb susurrando=whisper+GERUND | L2 para=so-that@purpose-for-other-with(para_que) que=that-clause | S2 los=DEFINITE niños=child+PLURAL | X2 no=not | O2 nos=we | V2 oigan=hear+SUBJUNCTIVE .
      also: V Vb L2 X2 O2 V2 S2 / L2 (S2 X2-O2-V2) , V Vb
    purpose-for-others.5:
      say: S [ ella=she ] | V dibujó=draw+PAST | O un=INDEFINITE diagrama=diagram | L2 para=so-that@purpose-for-other-with(para_que) que=that-clause | S2 todos=everyone | V2 pudieran=can+PAST+SUBJUNCTIVE | V2b entender=understand+INFINITIVE .
      also: S V O L2 V2 (V2b S2) / L2 S2 V2 V2b , S V O
    story.1:
      say: S Tom=tom | V vende=sell | O su=his camioneta=van | L2 para=so-that | V2 comprar=buy+INFINITIVE | O2 el=DEFINITE equipo=equipment de=of su=his nuevo=new restaurante=restaurant .
    story.2:
      say: T la=DEFINITE primera=first+FEMININE noche=evening | X no=not | V hay=exist | O electricidad=electricity | P en=in el=DEFINITE barrio=neighborhood .
    story.3:
      say: S el=DEFINITE señor_Silva=mr-silva | V trae=bring | O velas=candle+PLURAL | L2 para=so-that que=that-clause | S2 Tom=tom | V2 pueda=can+SUBJUNCTIVE | V2b cocinar=cook+INFINITIVE .
    story.4:
      say: S la=DEFINITE única=only-adj+FEMININE ventana=window iluminada=bright:iluminado+FEMININE de=of la=DEFINITE calle=street | T pronto=soon | V atrae=attract | O a=OBJECT una=INDEFINITE multitud=crowd de=of curiosos=curious+PLURAL .
    story.5:
      say: T a=at:a la=DEFINITE noche=evening siguiente=next:siguiente , | S el=DEFINITE propio=self:propio Tom=tom | V apaga=turn-off | O las=DEFINITE luces=light-lamp+PLURAL .
  questions:
    - ¿Qué vende Tom? | Su camioneta. | Su horno. | Su apartamento.
    - ¿Qué atrae a la gente al restaurante? | La luz de la ventana. | El olor de la comida. | Los precios bajos.

passing-it-on:
  title: De boca en boca
  patterns:
    reporting-statements:
      name: Contar lo que alguien dijo
      shape: S dijo que S V
      notes: that-clause-with(que) reported-tense-shifts
      forms:
        - estoy → dijo que estaba
        - es → dijo que era
        - llegará → dijo que llegaría
    question-inside:
      name: Incluir una pregunta en otra frase
      shape:
        - S V dónde V S
        - S V si S V
      notes: indirect-question-with(si) content-after-verb verb-after-question-word
      forms:
        - ¿Dónde está? → No sé dónde está.
        - ¿Es gratuito? → Preguntó si era gratuito.
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V dijo=say+PAST | L2 que=that-clause | V2 estaba=be:estar+IMPERFECT+she@reported-tense-shifts | C2 agotada=exhausted+FEMININE .
      clauses: 2=O
      also:
        - V S L2 V2 C2
        - Sara dijo estar agotada.
      not: que estaba > estaba @word-needed(que) / de que estaba @word-not-needed(de) / que estar @reported-tense-shifts
    reporting-statements.2:
      say: S el=DEFINITE casero=landlord | R me=i | V dijo=tell+PAST | L2 que=that-clause | S2 el=DEFINITE alquiler=rent-noun | V2 incluía=include+IMPERFECT@reported-tense-shifts | O2 [ la=DEFINITE ] electricidad=electricity .
      clauses: 2=O
      also: R V S L2 S2 V2 O2
      not: me dijo que > dijo me que @pronoun-before-verb / me dijo de que @word-not-needed(de) / me habló que @word-for-this-sense(decir,hablar)
    reporting-statements.3:
      say: S Nina=nina | V dice=say | L2 que=that-clause@that-clause-with(que) | V2 es=be+she | C2 alérgica=allergic+FEMININE | M2 a=to los=DEFINITE cacahuetes=peanut+PLURAL .
      clauses: 2=O
      also: V S L2 V2 C2 M2
    reporting-statements.4:
      say: ¡ R me=i | V dijiste=tell+PAST+you | L2 que=that-clause | S2 la=DEFINITE salsa=sauce | X2 no=not | V2 era=be+IMPERFECT@reported-tense-shifts | C2 picante=spicy !
      clauses: 2=O
      also: R V L2 X2 V2 C2 S2
    reporting-statements.5:
      say: S la=DEFINITE aerolínea=airline | V anunció=announce+PAST | L2 que=that-clause | S2 el=DEFINITE vuelo=flight | V2 llegaría=arrive+CONDITIONAL>be@reported-tense-shifts | M2 con=with retraso=delay>late .
      clauses: 2=O
      also: S V L2 V2 M2 S2
      not: llegaría > llegar / llegue @reported-tense-shifts / llegarían @verb-agrees
    question-inside.1:
      say: ¿ V sabe=know+you | S [ usted=you:usted+POLITE ] | P2 dónde=where@indirect-question-with(dónde) | V2 está=be:estar | S2 la=DEFINITE farmacia=pharmacy más=most cercana=near-adj+FEMININE ?
      clauses: 2=O
      also: S V P2 V2 S2
      not: dónde está > donde está @word-for-this-sense(dónde,donde) / si dónde está @word-not-needed(si) / está dónde @question-word-first
    question-inside.2:
      say: S Mia=mia | V preguntó=ask+PAST | L2 si=whether@indirect-question-with(si) | S2 el=DEFINITE envío=delivery | V2 era=be+IMPERFECT | C2 gratuito=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 C2 S2
      not: preguntó si > pidió si @word-for-this-sense(preguntar,pedir) / preguntó sí @word-for-this-sense(si,sí) / preguntó cuál @indirect-question-with(si)
    question-inside.3:
      say: X no=not | V recuerdo=remember+i | M2 cuánto=how-much@indirect-question-with(cuánto) | V2 cuesta=cost | S2 el=DEFINITE seguro=insurance .
      clauses: 2=O
      not: cuánto cuesta el seguro > cuánto el seguro cuesta @verb-after-question-word / cuanto cuesta el seguro @word-for-this-sense(cuánto,cuanto) / cómo mucho cuesta el seguro @indirect-question-with(cuánto)
    question-inside.4:
      say: S la=DEFINITE profesora=professor+FEMININE | V explicó=explain+PAST | M2 por_qué=why@indirect-question-with(por_qué) | V2 fracasó=fail+PAST | S2 el=DEFINITE experimento=experiment .
      clauses: 2=O
      also: S V M2 S2 V2
    question-inside.5:
      say: ¿ V podría=can+CONDITIONAL+you | Vb comprobar=check+INFINITIVE | L2 si=whether@indirect-question-with(si) | V2 ha=PERFECT llegado=arrive+PARTICIPLE | S2 mi=my paquete=package ?
      clauses: 2=O
      also: V Vb L2 S2 V2
    story.1:
      say: S Leo=leo | R le=he>tom | V dice=tell | Rb a=to Tom=tom | L2 que=that-clause | T2 esta=this noche=night>tonight | V2 viene=come | S2 una=INDEFINITE figura=figure-person famosa=famous+FEMININE de=of la=DEFINITE crítica=criticism>critic gastronómica=food:gastronómico .
      clauses: 2=O
    story.2:
      say: S Tom=tom | X no=not | V sabe=know | C2 quién=who | V2 es=be , | L3 así_que=so | S3 cada=every cliente=customer>guest | V3 recibe=receive>get | O3 un=INDEFINITE postre=dessert gratis=free-of-charge:gratis .
      clauses: 2=O 3=main
    story.3:
      say: T a=at:a medianoche=midnight , | S Leo=leo | V llama=call | L2 y=and | V2 pregunta=ask | L3 si=whether | S3 la=DEFINITE noche=evening | V3 salió=go:salir+PAST | M3 bien=well .
      clauses: 2=main 3=O2
    story.4:
      say: S todos=everyone | V quedaron=be:quedar+PAST | C encantados=delighted+PLURAL , | L2 pero=but ¿ | S2 cuál=which de=of los=DEFINITE clientes=customer+PLURAL>guest | V2 era=be+IMPERFECT | C2 el=DEFINITE crítico=critic ?
      clauses: 2=main
    story.5:
      say: "X perdón=sorry , | V confundí=confuse-mix-up+PAST+i | O las=DEFINITE fechas=date+PLURAL : | S2 la=DEFINITE crítica=critic+FEMININE | V2 viene=come | T2 mañana=tomorrow ."
      clauses: 2=main
  questions:
    - ¿Qué le da Tom a cada cliente? | Un postre. | Un café. | Un descuento.
    - ¿Por qué se disculpa Leo? | Se equivocó de día. | Se olvidó de pagar. | Despertó a Tom.

at-work:
  title: En el trabajo
  patterns:
    asking-someone-to:
      name: Pedir u ordenar a alguien que haga algo
      shape: S le V a R que V O
      notes: ask-someone-with(que) demand-takes-form(SUBJUNCTIVE)
      forms:
        - pide → que prepare
        - pidió → que preparara
    how-long-since:
      name: Decir cuánto tiempo y desde cuándo
      shape:
        - S V P desde hace T
        - S lleva T Vb
      notes: present-for-continuing since-with(desde) duration-with(llevar)
      forms:
        - el martes → desde el martes
        - seis años → desde hace seis años
        - tres horas → llevo tres horas analizando
  sentences:
    asking-someone-to.1:
      say: S la=DEFINITE señora_Novak=ms-novak | R [ le=she>mia ] | V pidió=ask-request+PAST | Rb a=to Mia=mia | L2 que=that-clause@ask-someone-with(que) | V2 preparara=prepare+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 una=INDEFINITE presentación=presentation .
      clauses: 2=O
      also: la señora Novak le pidió a Mia preparar una presentación.
      not: que preparara > que preparó / que preparar @demand-takes-form(SUBJUNCTIVE) / a preparar @ask-someone-with(que)
    asking-someone-to.2:
      say: S mi=my jefa=boss+FEMININE | R me=i | V dijo=tell-instruct+PAST | L2 que=that-clause@ask-someone-with(que) | V2 actualizara=update+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 el=DEFINITE sitio_web=website .
      clauses: 2=O
      also: R V S L2 V2 O2
    asking-someone-to.3:
      say: ¿ V quiere=want+you | L2 que=that-clause@ask-someone-with(que) | S2 [ yo=i ] | V2 asista=attend+SUBJUNCTIVE+i@subjunctive-for-unreal | O2 a=to la=DEFINITE reunión=meeting ?
      clauses: 2=O
      also: V L2 V2 (S2 O2)
      not: asista > asisto / asistir / asistiré @subjunctive-for-unreal
    asking-someone-to.4:
      say: S Omar=omar | R [ les=they>student ] | V dijo=tell-instruct+PAST | Rb a=to sus=his alumnos=student:el_alumno+PLURAL | L2 que=that-clause@ask-someone-with(que) | X2 no=not | O2 lo=he | V2 interrumpieran=interrupt+PAST+SUBJUNCTIVE .
      clauses: 2=O
    asking-someone-to.5:
      say: X por_favor=please , | V pídales=ask-request+IMPERATIVE+they | L2 que=that-clause@ask-someone-with(que) | V2 entreguen=deliver+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 la=DEFINITE mercancía=goods | T2 el=DEFINITE lunes=monday .
      clauses: 2=O
      also: (X , V / V , X ,) L2 (V2 (O2 T2) / T2 V2 O2) / V L2 (V2 (O2 T2) / T2 V2 O2) , X
      not: entreguen > entregan / entregarán / entregando @demand-takes-form(SUBJUNCTIVE)
    how-long-since.1:
      say: S Sara=sara | V trabaja=work@present-for-continuing | P en=at esta=this clínica=clinic | T desde=since@since-with(desde_hace) hace=ago seis=six años=year+PLURAL .
      also:
        - S V T P / T , S V P / S T V P
        - hace seis años Sara trabaja en esta clínica.
        - Sara trabaja en esta clínica hace seis años.
        - T V S P
      not: desde hace > desde @word-needed(hace) / desde hacen @word-never-changes(hace) / hace desde @word-before-word(desde,hace)
    how-long-since.2:
      say: ¿ T desde=since@since-with(desde) cuándo=when>how-long | V es=be@present-for-continuing | S [ usted=you:usted+POLITE ] | C periodista=journalist ?
      also: T V C S / S T V C / T S V C
    how-long-since.3:
      say: V estamos=PROGRESSIVE+we@present-for-continuing | Vb esperando=wait+GERUND | O su=your:su decisión=decision | T desde=since@since-with(desde) el=DEFINITE martes=tuesday .
      also: (T V Vb / V T Vb / V Vb T) O
      not: desde > desde hace @word-not-needed(hace) / hace @since-with(desde) / desde que @word-not-needed(que)
    how-long-since.4:
      say: V está=be:estar+he@present-for-continuing | C desempleado=unemployed | L2 desde=since@since-with(desde_que) que=that-clause | V2 cerró=close+PAST | S2 la=DEFINITE fábrica=factory .
      also: V C L2 S2 V2 / L2 (V2 S2) , V C
      not: desde que > desde @word-needed(que) / desde hace / hace que @since-with(desde_que)
    how-long-since.5:
      say: V llevo=spend-time:llevar+i@duration-with(llevar) | T@duration-after-verb tres=three horas=hour+PLURAL | Vb analizando=analyze+GERUND | O estos=this resultados=result+PLURAL .
      also:
        - V Vb (O T)
        - T V Vb O
      not: analizando > analizar / analizo / analizado @form-needed(GERUND)
    story.1:
      say: S la=DEFINITE señora_Novak=ms-novak | R le=she>mia | V pide=ask-request | Rb a=to Mia=mia | L2 que=that-clause | V2 diseñe=design-verb+SUBJUNCTIVE | O2 un=INDEFINITE logotipo=logo | R2 para=for una=INDEFINITE panadería=bakery .
      clauses: 2=O
    story.2:
      say: ¡ V llevo=spend-time:llevar+i | Vb dibujando=draw+GERUND | T desde=since el=DEFINITE lunes=monday | L2 y=and | S2 ninguna=none:ninguno idea=idea | V2 sirve=work-function:servir>useless !
      clauses: 2=main
    story.3:
      say: S la=DEFINITE señora_Novak=ms-novak | V rechaza=reject | O diez=ten dibujos=drawing+PLURAL , | L2 pero=but | V2 se_queda_mirando=stare:quedarse_mirando | O2 un=INDEFINITE simple=plain círculo=circle marrón=brown .
      clauses: 2=main
    story.4:
      say: V quiero=want+i | L2 que=that-clause | R2 le=he>baker | V2 envíe=send+SUBJUNCTIVE+you | O2 esta=this magnífica=magnificent+FEMININE galleta=cookie | R2b al=to+DEFINITE panadero=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V asiente=nod | L2 y=and , | M2 en_secreto=secretly , | V2 da_las_gracias=thank:dar_las_gracias | R2 a=to la=DEFINITE taza=cup de=of café=coffee | S3 que=RELATIVE | V3 dejó=leave-behind+PAST | O3 la=DEFINITE marca=mark .
      clauses: 2=main 3=in-R2
  questions:
    - ¿Quién necesita un logotipo? | Un panadero. | Un médico. | Un peluquero.
    - ¿De dónde salió el círculo marrón? | De una taza de café. | De un bolígrafo roto. | De una galleta de chocolate.

then-and-now:
  title: Antes y ahora
  patterns:
    past-habits:
      name: Hablar de costumbres del pasado
      shape:
        - antes S V O
        - S solía Vb O
      notes: imperfective-for-ongoing past-habit-with(solía)
      forms:
        - tocar → tocaba, tocabas, tocaba, tocábamos, tocaban
        - soler → solía, solías, solía, solíamos, solían
    start-stop-become:
      name: Empezar, dejar de hacer y llegar a ser
      shape:
        - S empieza a Vb
        - S deja de Vb
        - S se vuelve C
      notes: start-stop-with(empezar_a) start-stop-with(dejar_de) become-with(volverse)
      forms:
        - investigadora → hacerse investigadora
        - seco → volverse seco
  sentences:
    past-habits.1:
      say: T [ antes=formerly:antes>HABITUAL ] | V tocaba=play-music+IMPERFECT+i@past-habit-with(tocaba) | O la=DEFINITE flauta=flute | Tb todos=all>every los=DEFINITE días=day+PLURAL .
      also: T (V Tb) O / V O Tb T
      not: tocaba > toco @tense-matches-time / tocado @past-habit-with(tocaba) / jugaba @word-for-this-sense(tocar,jugar)
    past-habits.2:
      say: S el=DEFINITE señor_Silva=mr-silva | V diseñaba=design-verb+IMPERFECT@past-habit-with(diseñaba) | O motores=engine+PLURAL para=for barcos=ship+PLURAL .
      not: diseñaba > usaba diseñar / diseñado @past-habit-with(diseñaba) / diseñaban @verb-agrees
    past-habits.3:
      say: V solíamos=HABITUAL+IMPERFECT+we@past-habit-with(solíamos) | Vb nadar=swim+INFINITIVE | P cerca=near de=of la=DEFINITE cascada=waterfall .
      also:
        - P V Vb
        - nadábamos cerca de la cascada.
        - cerca de la cascada nadábamos.
      not: nadar > nadábamos @one-verb-changes / a nadar @word-not-needed(a) / nadando @verb-form-after(soler,INFINITIVE)
    past-habits.4:
      say: ¿ S [ usted=you:usted+POLITE ] | V coleccionaba=collect+IMPERFECT@past-habit-with(coleccionaba) | O postales=postcard+PLURAL ?
      also: V (S O)
    past-habits.5:
      say: S mis=my padres=parent | X no=not | V cerraban=close+IMPERFECT>lock@past-habit-with(cerraban) | O la=DEFINITE puerta=door | M con=with llave=key>lock .
      also: S X V M O
    start-stop-become.1:
      say: S Mia=mia | V ha=PERFECT empezado=start+PARTICIPLE@start-stop-with(empezar_a) | Vb a=LINKER ir=go+INFINITIVE | P al=to+DEFINITE gimnasio=gym .
      not: a ir > ir / de ir @verb-takes-preposition(empezar,a) / a va @one-verb-changes
    start-stop-become.2:
      say: ¿ S su=your:su hija=daughter | V ha=PERFECT dejado=stop-doing+PARTICIPLE@start-stop-with(dejar_de) | Vb de=LINKER toser=cough+INFINITIVE | T por=at:por la=DEFINITE noche=night ?
      also: V (S Vb) T / V Vb T S / T S V Vb
      not: de toser > a toser / toser @verb-takes-preposition(dejar,de) / de tosiendo @verb-form-after(de,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V quiere=want | Vb hacerse=become:hacerse+INFINITIVE@become-with(hacerse) | C investigadora=researcher+FEMININE | T después=after de=of la=DEFINITE graduación=graduation .
      also: T , S V Vb C / S , T , V Vb C
    start-stop-become.4:
      say: V dejé=stop-doing+PAST+i@start-stop-with(dejar_de) | Vb de=LINKER afeitarme=shave+INFINITIVE | L2 porque=because | V2 quería=want+IMPERFECT+i | V2b [ tener=have+INFINITIVE ] | O2 barba=beard .
      also: L2 V2 V2b O2 , V Vb
      not: de afeitarme > a afeitarme @verb-takes-preposition(dejar,de) / de afeitándome / de me afeito @verb-form-after(de,INFINITIVE)
    start-stop-become.5:
      say: S el=DEFINITE clima=climate de=of esta=this región=region | V se=REFLEXIVE está=PROGRESSIVE | Vb volviendo=become+GERUND@become-with(volverse) | C más=more seco=dry .
      also: V Vb C S
    story.1:
      say: S el=DEFINITE señor_Silva=mr-silva | V solía=HABITUAL+IMPERFECT | Vb bailar=dance+INFINITIVE | M con=with su=his esposa=wife | P junto_a=next-to la=DEFINITE fuente=fountain .
    story.2:
      say: L2 cuando=when-link>after | S2 ella=she | V2 murió=die+PAST , | S él=he | V dejó=stop-doing+PAST | Vb de=LINKER ir=go+INFINITIVE | P allí=there | L3 y=and | V3 empezó=start+PAST>become | V3b a=LINKER sentirse=feel:sentirse+INFINITIVE | C3 solo=lonely .
      clauses: 3=main
    story.3:
      say: T un=INDEFINITE domingo=sunday , | S Omar=omar | O lo=he | V lleva=take-somewhere | P allí=there | L2 y=and | V2 empieza=start | V2b a=LINKER tocar=play-music+INFINITIVE | O2 la=DEFINITE canción=song favorita=favorite+FEMININE de=of ella=her:ella .
      clauses: 2=main
    story.4:
      say: S la=DEFINITE hija=daughter pequeña=small+FEMININE de=of Omar=omar | R le=he>mr-silva | V agarra=grab | O las=DEFINITE manos=hand+PLURAL | Rb al=to+DEFINITE señor_Silva=mr-silva | L2 y=and | S2 los=DEFINITE dos=two>they | V2 bailan=dance .
      clauses: 2=main
    story.5:
      say: ¡ S mi=my esposa=wife | X también=also | R me=i>my | V pisaba=step-verb+IMPERFECT | O los=DEFINITE pies=foot+PLURAL !
  questions:
    - ¿Dónde solían bailar el señor Silva y su esposa? | Junto a la fuente. | En el puente. | En su jardín.
    - ¿Quién baila ahora con el señor Silva? | La hija de Omar. | La esposa de Omar. | La madre de Omar.

the-news:
  title: Las noticias
  patterns:
    what-was-done:
      name: Decir qué se hizo con algo
      shape: S fue Vb por …
      notes: passive-with(ser) agent-with(por) adjective-agrees
      forms:
        - dañar → fue dañado, fue dañada
        - detener → fueron detenidos
        - descubrir → ha sido descubierta
    people-in-general:
      name: Decir lo que hace la gente en general
      shape: P se V …
      notes: people-in-general-with(se) pronoun-before-verb
      forms:
        - cocinar → se cocina
        - deber → no se debe
        - una boda, las bodas → se celebra, se celebran
  sentences:
    what-was-done.1:
      say: S el=DEFINITE viejo=old puente=bridge | V fue=PASSIVE+PAST@passive-with(ser) dañado=damage-verb+PARTICIPLE | E@doer-after-verb por=by@agent-with(por) la=DEFINITE tormenta=storm .
      also: el puente viejo fue dañado por la tormenta.
      not: dañado por > dañada por @word-agrees-with(dañado,puente) / dañar por @form-needed(PARTICIPLE) / dañado para @agent-with(por)
    what-was-done.2:
      say: S dos=two hombres=man+PLURAL | V fueron=PASSIVE+PAST@passive-with(ser) detenidos=arrest+PARTICIPLE+PLURAL | T ayer=yesterday | P en=at la=DEFINITE frontera=border .
      also: (S V) (T P) / T (S V) P / T V P S / (T P) (S V) / P (S V) T / V T (S P)
      not: fueron detenidos > fueron detenido @word-agrees-with(detenidos,hombres) / fue detenidos @verb-agrees / fueron detener @form-needed(PARTICIPLE)
    what-was-done.3:
      say: S la=DEFINITE biblioteca=library | V será=PASSIVE+FUTURE@passive-with(ser) reconstruida=rebuild+PARTICIPLE+FEMININE | T el=DEFINITE próximo=next año=year .
      also:
        - T (S V)
        - la biblioteca será reconstruida el año próximo.
        - el año próximo la biblioteca será reconstruida.
        - el año próximo será reconstruida la biblioteca.
        - S T V
      not: reconstruida > reconstruido / reconstruidas @word-agrees-with(reconstruida,biblioteca) / reconstruir @form-needed(PARTICIPLE)
    what-was-done.4:
      say: S una=INDEFINITE araña=spider rara=rare+FEMININE | V ha=PERFECT sido=PASSIVE@passive-with(ser) descubierta=discover+PARTICIPLE+FEMININE | P en=in una=INDEFINITE cueva=cave .
      also:
        - (S V) P / P (S V) / V P S
        - una rara araña ha sido descubierta en una cueva.
        - ha sido descubierta una rara araña en una cueva.
        - en una cueva ha sido descubierta una rara araña.
    what-was-done.5:
      say: X no=not | V fuimos=PASSIVE+PAST+we@passive-with(ser) advertidos=warn+PARTICIPLE+PLURAL | O de=about:de los=DEFINITE riesgos=risk+PLURAL .
      also: O X V
    people-in-general.1:
      say: P en=in [ la=DEFINITE ] India=india | V se=IMPERSONAL>people@people-in-general-with(se) cocina=cook | M con=with muchas=many+FEMININE especias=spice+PLURAL diferentes=different+PLURAL .
      also: V (M P)
      not: se cocina > cocina se @pronoun-before-verb / se cocinar / se cocinamos @people-in-general-with(se)
    people-in-general.2:
      say: V@verb-before-new-subject se=IMPERSONAL>people@people-in-general-with(se) desperdicia=waste | S una=INDEFINITE enorme=huge cantidad=amount de=of comida=food .
      also:
        - S V
        - se desperdicia una cantidad enorme de comida.
        - una cantidad enorme de comida se desperdicia.
      not: se desperdicia > desperdicia se @pronoun-before-verb / se desperdiciar / se desperdiciamos @verb-agrees
    people-in-general.3:
      say: S uno=one-general@people-in-general-with(uno) | X no=not | V debe=should | Vb creer=believe+INFINITIVE | O todos=all>every los=DEFINITE titulares=headline+PLURAL .
      also: X V (S Vb) O
    people-in-general.4:
      say: ¿ M cómo=how | V se=IMPERSONAL>people@people-in-general-with(se) celebra=celebrate | T normalmente=normally | S una=INDEFINITE boda=wedding | P aquí=here ?
      also: M V (T S P) / P M V (T S) / T M V (S P)
      not: se celebra > se celebran / se celebrar @verb-agrees / celebra se @pronoun-before-verb
    people-in-general.5:
      say: P en=in los=DEFINITE pueblos=village+PLURAL costeros=coastal+PLURAL | T generalmente=generally | V se=IMPERSONAL>people@people-in-general-with(se) come=eat | O más=more pescado=fish .
      also: T , P V O / P V (T O) / (T V) O P
    story.1:
      say: S la=DEFINITE gente=people | T rara_vez=rarely | V lee=read | O los=DEFINITE artículos=article+PLURAL serios=serious+PLURAL de=of Leo=leo sobre=about economía=economy .
    story.2:
      say: T un_día=one-day | V se=REFLEXIVE sube=climb:subirse+he | P a=to un=INDEFINITE árbol=tree | L2 para=so-that | V2 rescatar=rescue+INFINITIVE | O2 a=OBJECT un=INDEFINITE loro=parrot | L3 y=and | X3 no=not | V3 puede=can | V3b bajar=descend+INFINITIVE .
      clauses: 3=main
    story.3:
      say: S el=DEFINITE loro=parrot | V vuela=fly | P a=to casa=home , | L2 pero=but | S2 Leo=leo | V2 es=PASSIVE rescatado=rescue+PARTICIPLE | E2@doer-after-verb por=by los=DEFINITE bomberos=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T a=at:a la=DEFINITE mañana=morning siguiente=next:siguiente , | S su=his foto=photo | V se=PASSIVE publica=publish>print | P en=in todos=all>every los=DEFINITE periódicos=newspaper+PLURAL .
    story.5:
      say: T después=after de=of diez=ten años=year+PLURAL , ¡ | Tb por_fin=finally | V soy=be+i | C una=INDEFINITE celebridad=celebrity !
  questions:
    - ¿De qué tratan los artículos de Leo? | De economía. | De animales salvajes. | De gente famosa.
    - ¿Qué pasa con el loro? | Vuela a casa. | Lo atrapan los bomberos. | Se queda en el árbol.

guessing:
  title: Suposiciones
  patterns:
    what-may-be:
      name: Decir lo que puede ser cierto
      shape:
        - S podría Vb …
        - puede que S V …
      notes: possibility-with(podría) possibility-with(puede_que) verb-form-after(puede_que,SUBJUNCTIVE)
      forms:
        - están → podrían estar
        - tiene → puede que tenga
        - hay → puede que haya
    must-or-seems:
      name: Decir lo que debe de ser o parece cierto
      shape:
        - S debe de Vb C
        - S parece C
      notes: deduction-with(deber_de) seeming-with(parecer)
      forms:
        - está → debe de estar
        - hay → debe de haber
  sentences:
    what-may-be.1:
      say: S las=DEFINITE llaves=key+PLURAL | V podrían=may+CONDITIONAL@possibility-with(podrían) | Vb estar=be:estar+INFINITIVE | P en=in tu=your mochila=backpack .
      also: V Vb P S / P V Vb S
      not: estar > ser @be-for-state(estar) / están / estén @one-verb-changes
    what-may-be.2:
      say: V puede=may@possibility-with(puede_que) | L2 que=that-clause | V2 tenga=have+SUBJUNCTIVE+you | S2 [ usted=you:usted+POLITE ] | O2 una=INDEFINITE infección=infection leve=mild .
      clauses: 2=S
      also:
        - V L2 S2 V2 O2 / S2 V L2 V2 O2
        - puede que tenga usted una leve infección.
        - puede que usted tenga una leve infección.
        - usted puede que tenga una leve infección.
      not: tenga > tiene / tendrá / teniendo @verb-form-after(puede_que,SUBJUNCTIVE)
    what-may-be.3:
      say: V puede=may@possibility-with(puede_que) | L2 que=that-clause | V2 haya=exist+SUBJUNCTIVE | O2 una=INDEFINITE tormenta_de_nieve=snowstorm | T2 esta=this noche=night>tonight .
      clauses: 2=S
      also:
        - T2 V L2 V2 O2 / V L2 (T2 V2) O2
        - V L2 V2 T2 O2
      not: haya > hay / habrá / hubo @verb-form-after(puede_que,SUBJUNCTIVE)
    what-may-be.4:
      say: X no=not | V coman=eat+IMPERATIVE+you-plural | O esos=that hongos=mushroom:el_hongo+PLURAL , | L2 porque=because | V2 podrían=may+CONDITIONAL+they@possibility-with(podrían) | V2b ser=be+INFINITIVE | C2 venenosos=poisonous+PLURAL .
      also: no coman esos hongos; podrían ser venenosos.
    what-may-be.5:
      say: V puede=may@possibility-with(puede_que) | L2 que=that-clause | X2 no=not | V2 lleguemos=reach+SUBJUNCTIVE+we | P2 al=to+DEFINITE puerto=harbor | T2 antes=before del=of+DEFINITE atardecer=sunset .
      clauses: 2=S
      also:
        - V L2 (T2 X2-V2) P2 / T2 V L2 X2 V2 P2
        - V L2 X2 V2 T2 P2
    must-or-seems.1:
      say: V debe=must-deduction+you@deduction-with(deber_de) | Vb [ de=LINKER ] estar=be:estar+INFINITIVE | C muy=very orgullosa=proud+FEMININE | M de=of su=your:su hija=daughter .
      not: estar > está / esté / estando @verb-form-after(deber_de,INFINITIVE)
    must-or-seems.2:
      say: S la=DEFINITE señora_Novak=ms-novak | V parece=seem@seeming-with(parecer) | C satisfecha=satisfied+FEMININE | M con=with mi=my progreso=progress .
      not: parece > se parece @word-not-needed(se) / mira @word-for-this-sense(parecer,mirar) / parecen @verb-agrees
    must-or-seems.3:
      say: V debe=must-deduction@deduction-with(deber_de) | Vb [ de=LINKER ] haber=exist+INFINITIVE | O un=INDEFINITE error=mistake | P en=in estos=this cálculos=calculation+PLURAL .
      also: P V Vb O / V Vb P O
      not: haber > hay / haya / habido @verb-form-after(deber_de,INFINITIVE)
    must-or-seems.4:
      say: S los=DEFINITE precios=price+PLURAL de=of este=this hotel=hotel | V parecen=seem@seeming-with(parecer) | C razonables=reasonable+PLURAL .
      also: V C S
    must-or-seems.5:
      say: S esta=this pulsera=bracelet | V es=be | C muy=very barata=cheap+FEMININE , | L2 así_que=so | V2 debe=must-deduction@deduction-with(deber_de) | V2b [ de=LINKER ] ser=be+INFINITIVE | C2 falsa=fake+FEMININE .
      clauses: 2=main
      also: V C S , L2 V2 V2b C2
    story.1:
      say: S Sara=sara | V llega=arrive>come | P a=to casa=home | L2 y=and | V2 encuentra=find | O2 un=INDEFINITE extraño=strange objeto=object negro=black | P2 sobre=on:sobre la=DEFINITE mesa=table .
      clauses: 2=main
    story.2:
      say: V piensa=think+she | L2 que=that-clause | V2 podría=may+CONDITIONAL | V2b ser=be+INFINITIVE | C2 una=INDEFINITE roca=rock | M2 para=for la=DEFINITE clase=lesson de=of Omar=omar sobre=about los=DEFINITE volcanes=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: ¡ S esto=this | V debe=must-deduction | Vb de=LINKER tener=have+INFINITIVE>be | O un=INDEFINITE millón=million de=of años=year+PLURAL !
    story.4:
      say: S Omar=omar | V parece=seem | C avergonzado=embarrassed | L2 y=and , | M2 en_silencio=silently>quietly , | R2 le=it | V2 pone=put | O2 una=INDEFINITE vela=candle | P2 encima=on:encima .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O lo=he | V besa=kiss | L2 y=and , | M2 con_valentía=bravely , | V2 se=REFLEXIVE come=eat | O2 un=INDEFINITE trozo=piece de=of su=her pastel=cake de=of cumpleaños=birthday .
      clauses: 2=main
  questions:
    - ¿Qué cree Sara que es el objeto? | Una roca. | Un sombrero. | Un juguete.
    - ¿Qué es el objeto en realidad? | Un pastel. | Una lámpara. | Un pan.

obstacles:
  title: Obstáculos
  patterns:
    too-or-enough:
      name: Decir que algo es demasiado o suficiente
      shape:
        - S V demasiado C para …
        - S V lo bastante C para …
      notes: too-much-with(demasiado) enough-with(suficiente) verb-form-after(para,INFINITIVE)
      forms:
        - estrecha → demasiado estrecha
        - sal → demasiada sal
        - paciencia → suficiente paciencia
    against-expectation:
      name: Decir que algo es cierto a pesar de todo
      shape:
        - aunque S V , S V
        - S V , aunque S V
      notes: although-with(aunque) linker-first
  sentences:
    too-or-enough.1:
      say: S esta=this calle=street | V es=be | C demasiado=too@too-much-with(demasiado) estrecha=narrow+FEMININE | M para=for un=INDEFINITE autobús=bus .
      also: M , S V C
      not: demasiado estrecha > demasiada estrecha @word-never-changes(demasiado) / estrecha demasiado @word-before-word(demasiado,estrecha) / demasiado estrecho @adjective-agrees
    too-or-enough.2:
      say: S el=DEFINITE cuchillo=knife | X no=not | V está=be:estar | C [ lo=DEFINITE ] bastante=enough:bastante@enough-with(bastante) afilado=sharp | L2 para=so-that | V2 cortar=cut+INFINITIVE | O2 la=DEFINITE piña=pineapple .
      also: L2 V2 O2 , S X V C
      not: para cortar > a cortar / cortar @word-needed(para) / para corta @verb-form-after(para,INFINITIVE)
    too-or-enough.3:
      say: X no=not | V tengo=have+i | O suficiente=enough@enough-with(suficiente) paciencia=patience | L2 para=so-that | V2 jugar=play+INFINITIVE | O2 [ al=to+DEFINITE ] ajedrez=chess .
      also:
        - L2 V2 O2 X V O
        - no tengo paciencia suficiente para jugar al ajedrez.
        - para jugar al ajedrez no tengo paciencia suficiente.
    too-or-enough.4:
      say: V hay=exist | O demasiado=too+much@too-much-with(demasiado) plástico=plastic | P en=in el=DEFINITE océano=ocean .
      also: P V O
      not: demasiado > demasiado mucho @word-not-needed(mucho) / demasiado de @word-not-needed(de) / demasiada @word-agrees-with(demasiado,plástico)
    too-or-enough.5:
      say: ¿ S su=your:su hijo=son | V es=be | C [ lo=DEFINITE ] bastante=enough:bastante@enough-with(bastante) mayor=old:mayor | L2 para=so-that | V2 viajar=travel+INFINITIVE | M2 solo=alone ?
      also: V (S C) L2 V2 M2
    against-expectation.1:
      say: L2 aunque=although@although-with(aunque) | S2 el=DEFINITE sendero=path | V2 era=be+IMPERFECT | C2 empinado=steep , | V llegamos=reach+PAST+we | P a=to la=DEFINITE cima=top .
      also: V P , L2 (S2 V2-C2) / L2 V2 C2 S2 , V P
      not: aunque > a_pesar_de / incluso / aun @although-with(aunque)
    against-expectation.2:
      say: L2 aunque=although@although-with(aunque) | V2 tiene=have+she>be+she | O2 talento=talent>talented , | X no=not | V tiene=have+she | O mucha=much+FEMININE confianza=confidence [ en=in sí_misma=self:sí_mismo ] .
      also:
        - X V O , L2 V2 O2
        - tiene talento, pero no tiene mucha confianza en sí misma.
      not: no tiene > pero no tiene @word-not-needed(pero) / tiene no @negation-before-verb / no tenga @form-needed(INDICATIVE)
    against-expectation.3:
      say: E me=i | V encanta=love | S mi=my profesión=profession , | L2 aunque=although@although-with(aunque) | T2 a_menudo=often | V2 es=be | C2 estresante=stressful .
      also: (S E-V) , L2 (T2 V2 C2 / V2 (T2 C2)) / L2 (T2 V2 C2 / V2 (T2 C2)) , (S E-V) / L2 S (T2 V2 C2 / V2 (T2 C2)) , E V
    against-expectation.4:
      say: L2 aunque=although@although-with(aunque) | V2 discuten=argue+they | T2 a_menudo=often , | O@pronoun-before-verb se=RECIPROCAL>each-other | V respetan=respect-verb+they .
      also:
        - L2 T2 V2 , O V / O V , L2 (V2 T2)
        - a pesar de que discuten a menudo, se respetan.
        - a pesar de que a menudo discuten, se respetan.
        - a pesar de discutir a menudo, se respetan.
        - se respetan, a pesar de que discuten a menudo.
        - se respetan, a pesar de que a menudo discuten.
        - se respetan a pesar de discutir a menudo.
      not: aunque discuten > a_pesar_de discuten @although-with(aunque) / aunque que discuten @word-not-needed(que) / aunque discutir @verb-agrees
    against-expectation.5:
      say: O me=i | V reconoció=recognize+PAST+he | L2 aunque=although@although-with(aunque) | S2 [ yo=i ] | V2 llevaba=wear+IMPERFECT | O2 casco=helmet .
      also: L2 (S2 V2) O2 , O V / O V L2 V2 S2 O2
    story.1:
      say: S el=DEFINITE restaurante=restaurant de=of Tom=tom | V es=be | C demasiado=too pequeño=small | M para=for la=DEFINITE fiesta=party de=of cumpleaños=birthday de=of Nina=nina .
    story.2:
      say: L2 aunque=although | V2 tiene=have+he | O2 suficiente=enough comida=food | R2 para=for todos=everyone , | X solo=only | V tiene=have+he | O doce=twelve sillas=chair+PLURAL .
    story.3:
      say: L2 aunque=although | S2 el=DEFINITE señor_Silva=mr-silva | V2 odia=hate | O2 la=DEFINITE música=music fuerte=loud , | V ofrece=offer+he | M generosamente=generously | O su=his jardín=garden .
    story.4:
      say: T a=at:a medianoche=midnight , | S los=DEFINITE estudiantes=student+PLURAL | V están=be:estar | C demasiado=too cansados=tired+PLURAL | L2 para=so-that | V2 bailar=dance+INFINITIVE | L3 y=and | S3 la=DEFINITE música=music | V3 se=REFLEXIVE detiene=stop:detenerse .
      clauses: 3=main
    story.5:
      say: ¡ O@fragment-alone solo=only una=one canción=song más=more , | X@aside-after-phrase por_favor=please , | L2 y=and | M2@fragment-alone un_poco=a-little más=more fuerte=loudly !
      clauses: 2=main
  questions:
    - ¿Qué le falta a Tom? | Sillas. | Comida. | Platos.
    - ¿Quién quiere más música a medianoche? | El señor Silva. | Nina. | Los estudiantes.
