people-and-things:
  title: Persones i coses
  patterns:
    one-who-does:
      name: Descriure algú o alguna cosa pel que fa
      shape: S V O que V …
      notes: relative-with(que) relative-after-noun word-never-changes(que)
    thing-acted-on:
      name: Descriure una cosa pel que algú en fa
      shape:
        - … que V S
        - … que S V
      notes: relative-with(que) word-needed(que) relative-after-noun
  sentences:
    one-who-does.1:
      say: V conec=know-person+i | O un=INDEFINITE mecànic=mechanic | S2 que=RELATIVE@relative-with(que) | V2 arregla=repair | O2 motos=motorcycle antigues=old:antic .
      clauses: 2=in-O
      also: conec un mecànic que arregla antigues motos.
      not: que > qui @word-for-this-sense(que,qui) / què @word-for-this-sense(que,què) / quin @relative-with(que)
    one-who-does.2:
      say: S la=DEFINITE dona=woman | S2 que=RELATIVE@relative-with(que) | V2 viu=live | P2 a_dalt=upstairs | V és=be | C arquitecta=architect+FEMININE .
      clauses: 2=in-S
      also: V C , S S2 V2 P2
      not: que viu > qui viu @word-for-this-sense(que,qui) / viu @word-needed(que) / que viuen @verb-agrees
    one-who-does.3:
      say: S aquest=this | V és=be | C el=DEFINITE ferri=ferry | S2 que=RELATIVE@relative-with(que) | V2 va=go | P2 a=to l'~=DEFINITE illa=island ?
      clauses: 2=in-C
      also:
        - V S C S2 V2 P2 / C S2 V2 P2 V S
        - V C S2 V2 P2 ~S
        - aquest ferri és el que va a l'illa?
        - és aquest ferri el que va a l'illa?
        - V C S2 V2 P2 , S
    one-who-does.4:
      say: V necessitem=need+we | O voluntaris=volunteer | S2 que=RELATIVE@relative-with(que) | V2 parlin=speak+SUBJUNCTIVE@subjunctive-for-unreal | O2 dues=two llengües=language | M2 amb_fluïdesa=fluently .
      clauses: 2=in-O
      also: V O S2 V2 M2 O2
      not: que parlin > qui parlin @word-for-this-sense(que,qui) / que parli / que parlar @verb-agrees
    one-who-does.5:
      say: S els=DEFINITE [ meus=my ] veïns=neighbor | V tenen=have | O un=INDEFINITE cadell=puppy | S2 que=RELATIVE@relative-with(que) | V2 borda=bark | T2 tota=all la=DEFINITE nit=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
    thing-acted-on.1:
      say: S el=DEFINITE pastís=pie | O2 que=RELATIVE@relative-with(que) | V2 ha=PERFECT fet=make>bake | S2 [ en=DEFINITE ] Tom=tom | V és=be | C deliciós=delicious .
      clauses: 2=in-S
      also: S O2 S2 V2 V C / V C , S O2 V2 S2
      not: que ha > ha @word-needed(que) / què ha @word-for-this-sense(que,què) / quin ha @relative-with(que)
    thing-acted-on.2:
      say: V no=not puc=can+i | Vb obrir=open | O el=DEFINITE document=document | O2 que=RELATIVE@relative-with(que) | V2 va=PAST+you enviar=send | S2 [ vostè=you+POLITE ] .
      clauses: 2=in-O
      also: V Vb O O2 S2 V2
    thing-acted-on.3:
      say: S [ la=DEFINITE ] Sara=sara | V porta=wear | O el=DEFINITE collaret=necklace | O2 que=RELATIVE@relative-with(que) | R2 li=she | V2 va=PAST regalar=give:regalar | S2 [ l'~=DEFINITE ] Omar=omar .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2
    thing-acted-on.4:
      say: S el=DEFINITE comptable=accountant | O2 que=RELATIVE@relative-with(que) | V2 vam=PAST+we contractar=hire | V és=be | C molt=very fiable=reliable .
      clauses: 2=in-S
      also: V C , S O2 V2
      not: que vam > qui vam @word-for-this-sense(que,qui) / vam @word-needed(que) / quin vam @relative-with(que)
    thing-acted-on.5:
      say: P on=where | V són=be | S els=DEFINITE records=souvenir | O2 que=RELATIVE@relative-with(que) | V2 vas=PAST+you comprar=buy ?
      clauses: 2=in-S
      also: S O2 V2 , P V
      not: que vas > vas @word-needed(que) / quins vas @relative-with(que) / què vas @word-for-this-sense(que,què)
    story.1:
      say: S la=DEFINITE Mia=mia | V no=not troba=find | O els=DEFINITE guants=glove | O2 que=RELATIVE | V2 va=PAST+she teixir=knit | T2 l'~=DEFINITE hivern=winter passat=last-previous .
      clauses: 2=in-O
    story.2:
      say: V pregunta=ask+she | R al=to+DEFINITE senyor_Silva=mr-silva , el=DEFINITE veí=neighbor | S2 que=RELATIVE | V2 s'~=REFLEXIVE adona=notice | O2 de=of tot=everything .
      clauses: 2=in-R
    story.3:
      say: V conec=know-person+i | O una=INDEFINITE lladre=thief | S2 que=RELATIVE | V2 roba=steal | O2 coses=thing suaus=soft i=and calentes=warm .
      clauses: 2=in-O
    story.4:
      say: P al=in+DEFINITE seu=his soterrani=basement , | S tres=three gatets=kitten diminuts=tiny | V dormen=sleep | Pb sobre=on els=DEFINITE guants=glove .
    story.5:
      say: S la=DEFINITE Mia=mia | V perdona=forgive | O la=DEFINITE mare=mother | L2 i=and | X2 també=also | R2 li=she | V2@verb-after-clitics porta=bring | O2 una=INDEFINITE bufanda=scarf .
      clauses: 2=main
  questions:
    - On són els guants? | En un soterrani. | En un jardí. | Sota un llit.
    - Què porta la Mia a la gata? | Una bufanda. | Una mica de llet. | Un coixí.

arrangements:
  title: Posar-se d'acord
  patterns:
    real-condition:
      name: Dir què passa si es compleix una condició
      shape:
        - si S V , S V+à
        - S V+à si S V
      notes: condition-with(si) present-for-future
      forms:
        - si plou → cancel·larem
    exception-or-requirement:
      name: Indicar l'única excepció o l'únic requisit
      shape:
        - S V tret que V
        - S V sempre que V
      notes: unless-with(tret_que) as-long-as-with(sempre_que) form-needed(SUBJUNCTIVE)
      forms:
        - és → sigui
        - tenim → tinguem
        - hi ha → hi hagi
  sentences:
    real-condition.1:
      say: L2 si=if@condition-with(si) | T2 demà=tomorrow | V2 plou=rain-verb , | V cancel·larem=cancel+we+FUTURE | O el=DEFINITE pícnic=picnic .
      also: L2 V2 T2 , V O / V O L2 (T2 V2) / T2 , L2 V2 , V O / T2 V O L2 V2
      not: plou > plogui / plouria / ploure @verb-form-after(si,INDICATIVE)
    real-condition.2:
      say: L2 si=if@condition-with(si) | V2 s'~=REFLEXIVE inscriu=register+you+POLITE | T2 avui=today , | V tindrà=have+you+FUTURE>get+you | O [ un=INDEFINITE ] descompte=discount .
      also: L2 T2 V2 , V O / V O L2 (V2 T2)
      not: si s'~ inscriu > si s'~ inscrigui @verb-form-after(si,INDICATIVE) / sí s'~ inscriu @word-for-this-sense(si,sí) / si s'~ inscriuria @verb-form-after(si,PRESENT)
    real-condition.3:
      say: V truqui=call+IMPERATIVE+POLITE | R ~'m=i | T immediatament=immediately | L2 si=if@condition-with(si) | S2 el=DEFINITE dolor=pain | V2 empitjora=become+bad+COMPARATIVE .
      also: L2 (S2 V2) , V R T / V R T L2 V2 S2
    real-condition.4:
      say: L2 si=if@condition-with(si) | S2 [ en=DEFINITE ] Leo=leo | V2 aconsegueix=get | O2 el=DEFINITE visat=visa , | V volarà=fly+he+FUTURE | P a=to l'~=DEFINITE Índia=india .
      also: S2 V P L2 V2 O2 / S2 , L2 V2 O2 , V P / L2 V2 O2 , S2 V P / V P L2 S2 V2 O2
      not: aconsegueix > aconsegueixi @verb-form-after(si,INDICATIVE) / aconseguiria / aconseguir @verb-form-after(si,PRESENT)
    real-condition.5:
      say: R [ em=i ] | V poden=can+they | Vb tornar=return>get | O els=DEFINITE diners=money>refund | L2 si=if@condition-with(si) | S2 les=DEFINITE sandàlies=sandal | V2 no=not [ em=i ] van_bé=fit ?
      also: L2 (S2 V2) , R V Vb O / R V Vb O L2 V2 S2
    exception-or-requirement.1:
      say: X no=not | R et=you | V trucaré=call+i+FUTURE , | L2 tret_que=unless@unless-with(tret_que) | V2 sigui=be+it+SUBJUNCTIVE | C2 urgent=urgent .
      also: L2 V2 C2 , X R V
      not: sigui > és / serà / ser @verb-form-after(tret_que,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: V pots=may-allowed+you | Vb agafar=take>borrow | O la=DEFINITE [ meva=my ] furgoneta=van , | L2 sempre_que=as-long-as@as-long-as-with(sempre_que) | V2 condueixis=drive+you+SUBJUNCTIVE | M2 amb_compte=carefully .
      also: L2 V2 M2 , V Vb O
      not: condueixis > conduir / conduint / conduiries @verb-form-after(sempre_que,SUBJUNCTIVE)
    exception-or-requirement.3:
      say: V no=not aconseguirem=get+we+FUTURE | O taula=table , | L2 tret_que=unless@unless-with(tret_que) | V2 tinguem=have+we+SUBJUNCTIVE | O2 reserva=reservation .
      also: L2 V2 O2 , V O
      not: tinguem > tenim / tindrem / tenir @verb-form-after(tret_que,SUBJUNCTIVE)
    exception-or-requirement.4:
      say: S qualsevol=any alberg=hostel | V va=go>be | M bé=well>fine-acceptable , | L2 sempre_que=as-long-as@as-long-as-with(sempre_que) | V2 sigui=be+it+SUBJUNCTIVE | C2 net=clean .
      also: L2 V2 C2 , (S V-M) / V M S , L2 V2 C2 / S , L2 V2 C2 , V M
    exception-or-requirement.5:
      say: S l'~=DEFINITE orquestra=orchestra | V tocarà=play-music+FUTURE | P a_l'aire_lliure=outdoors , | L2 tret_que=unless@unless-with(tret_que) | V2 hi_hagi=exist+SUBJUNCTIVE | O2 tempesta=storm .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P
      not: hi_hagi > hi_ha / hi_haurà / haver-hi @verb-form-after(tret_que,SUBJUNCTIVE)
    story.1:
      say: L2 si=if | V2 fas_de_cangur=babysit+you | T2 dissabte=saturday , | R et=you | V faré=make+i+FUTURE>cook+i | O el=DEFINITE sopar=dinner .
    story.2:
      say: S la=DEFINITE Nina=nina | V dubta=hesitate | L2 perquè=because | T2 encara=still | V2 recorda=remember+she | O2 la=DEFINITE seva=his horrible=horrible sopa=soup de=of col=cabbage .
    story.3:
      say: S la=DEFINITE Sara=sara i=and jo=i | V ens=REFLEXIVE perdrem=miss-event+FUTURE | O el=DEFINITE concert=concert de=of jazz=jazz , | L2 tret_que=unless | O2 ens=we | V2 ajudis=help+you+SUBJUNCTIVE .
    story.4:
      say: V vindré=come+i+FUTURE , | L2 sempre_que=as-long-as | V2 prometis=promise+you+SUBJUNCTIVE | L3 que=that-clause | V3 no=not cuinaràs=cook+you+FUTURE !
      clauses: 3=O2
    story.5:
      say: T dissabte=saturday | S l'~=DEFINITE Omar=omar | V demana=order | O pizza=pizza , | L2 i=and | S2 la=DEFINITE seva=his filla=daughter | V2 dona_les_gràcies=thank | R2 a=to la=DEFINITE Nina=nina | M2 de_tot_cor=warmly:de_tot_cor .
      clauses: 2=main
  questions:
    - On volen anar l'Omar i la Sara? | A un concert. | A un casament. | A un restaurant.
    - Què ha de prometre l'Omar? | Que no cuinarà. | Que no arribarà tard. | Que no cantarà.

what-happened:
  title: Què va passar
  patterns:
    background-and-event:
      name: Dir què passava quan va passar una cosa
      shape:
        - S V+ava quan va V S
        - mentre S V+ava , S va V
      notes: background-and-event(planxava,va_sonar) imperfective-for-ongoing
      forms:
        - planxar → planxava, planxaves, planxàvem
        - dormir → dormia
        - fer → feia
    before-after-doing:
      name: Situar una acció abans o després d'una altra
      shape:
        - S V abans de V
        - després de V , S V
      notes: before-with(abans_de) after-with(després_de) verb-form-after(de,INFINITIVE)
  sentences:
    background-and-event.1:
      say: V planxava=iron-verb+i+IMPERFECT@background-and-event(planxava,va_sonar) | O una=INDEFINITE camisa=shirt | L2 quan=when-link | V2 va=PAST sonar=ring-verb | S2 el=DEFINITE telèfon=phone .
      also: L2 (V2 S2) , V O / V O L2 S2 V2
      not: planxava > planxo / planxaré @tense-matches-time / planxant @form-needed(IMPERFECT)
    background-and-event.2:
      say: S [ la=DEFINITE ] Nina=nina | V es=REFLEXIVE va=PAST fer_mal=hurt-injure | P al=at+DEFINITE canell=wrist | L2 mentre=while | V2 jugava=play+she+IMPERFECT@imperfective-for-ongoing | O2 a=at tennis=tennis .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P / L2 S V2 O2 , V P
      not: jugava > juga @tense-matches-time / jugat / jugar @form-needed(IMPERFECT)
    background-and-event.3:
      say: V travessàvem=cross+we+IMPERFECT@background-and-event(travessàvem,es_va_parar) | O el=DEFINITE pont=bridge | L2 quan=when-link | V2 [ es=REFLEXIVE ] va=PAST parar=stop | S2 el=DEFINITE motor=engine .
      also: L2 (V2 S2) , V O / V O L2 S2 V2
    background-and-event.4:
      say: L2 mentre=while | S2 tothom=everyone | V2 dormia=sleep+IMPERFECT@background-and-event(dormia,va_entrar) , | S un=INDEFINITE lladre=burglar | V va=PAST entrar=enter | P a=to [ la=DEFINITE ] casa=house .
      also: (S V P / V (S P)) L2 (S2 V2) / L2 (S2 V2) , (S V P / V (S P)) / S , L2 S2 V2 , V P
      not: dormia > dorm @tense-matches-time / dormien @verb-agrees / dormint @form-needed(IMPERFECT)
    background-and-event.5:
      say: O què=what | V feia=do+you+POLITE+IMPERFECT@background-and-event(feia,va_sentir) | L2 quan=when-link | V2 va=PAST+you sentir=hear | O2 l'~=DEFINITE explosió=explosion ?
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V renta=wash+IMPERATIVE ~'t=REFLEXIVE | O les=DEFINITE mans=hand | L2 abans_de=before@before-with(abans_de) | V2 tocar=touch+INFINITIVE | O2 la=DEFINITE ferida=wound .
      also: L2 V2 O2 , V O
      not: tocar > toques / tocant / toquis @verb-form-after(abans_de,INFINITIVE)
    before-after-doing.2:
      say: L2 després_de=after@after-with(després_de) | V2 desfer=unpack+INFINITIVE | O2 la=DEFINITE maleta=suitcase , | S [ la=DEFINITE ] Mia=mia | V va=PAST fer=do>take | O una=INDEFINITE becaina=nap>short+nap .
      also: S V O L2 V2 O2 / S , L2 V2 O2 , V O
      not: desfer > desfent / desfet / desfeia @verb-form-after(després_de,INFINITIVE)
    before-after-doing.3:
      say: T sempre=always | V consulto=check:consultar+i | O la=DEFINITE previsió=forecast | L2 abans_d'~=before@before-with(abans_de) | V2 anar=go+INFINITIVE | V2b a=to pescar=fish-verb .
      also: L2 V2 V2b , (T V) O / V (T O) L2 V2 V2b / T , L2 V2 V2b , V O
    before-after-doing.4:
      say: L2 un_cop=after:un_cop@after-with(un_cop) | S2 la=DEFINITE mantega=butter | V2 s'~=REFLEXIVE hagi=PERFECT+SUBJUNCTIVE fos=melt , | V afegeix=add+IMPERATIVE [ ~-hi=there:hi ] | O els=DEFINITE altres=other ingredients=ingredient .
      also: L2 V2 S2 , V O / V O L2 (S2 V2)
    before-after-doing.5:
      say: V van=PAST+they discutir=discuss | O l'~=DEFINITE acord=agreement | L2 abans_de=before@before-with(abans_de) | V2 signar=sign+INFINITIVE | O2 ~-lo=it .
      also: L2 V2 O2 , V O / L2 V2 O , V O2
      not: abans_de signar > abans signar @word-needed(de) / abans_de signant @verb-form-after(abans_de,INFINITIVE) / davant_de signar @word-for-this-sense(abans,davant)
    story.1:
      say: S en=DEFINITE Leo=leo | V esperava=wait+IMPERFECT | P a=at l'~=DEFINITE aeroport=airport | M amb=with la=DEFINITE Mia=mia | L2 quan=when-link | V2 es=REFLEXIVE va=PAST+he adonar=notice | O2 d'~=of un=INDEFINITE problema=problem .
    story.2:
      say: L2 abans_de=before | V2 sortir=leave+INFINITIVE | P2 de=from casa=home | V he=PERFECT+i posat=put | O el=DEFINITE passaport=passport | P en=in un=INDEFINITE lloc=place segur=safe , | L3 però=but | P3 on=where ?
      clauses: 3=main
    story.3:
      say: L2 després_de=after | V2 regirar=search-through+INFINITIVE | R2 ~-li=he>his+he | O2 tot=all l'~=DEFINITE equipatge=luggage , | S la=DEFINITE Mia=mia | V va=PAST sospirar=sigh | L3 i=and | V3 es=REFLEXIVE va=PAST asseure=sit-down .
      clauses: 3=main
    story.4:
      say: S en=DEFINITE Leo=leo | V estava=PROGRESSIVE+IMPERFECT trucant=call | R a=to un=INDEFINITE taxi=taxi | L2 quan=when-link , | M2 de_sobte=suddenly , | S2 ella=she | V2 va=PAST fer_una_rialleta=giggle .
    story.5:
      say: O què=what | V tens=have+you>hold+you | P a=in l'~=DEFINITE altra=other mà=hand ?
  questions:
    - On era el passaport? | A la mà d'en Leo. | A l'equipatge d'en Leo. | A casa d'en Leo.
    - Què feia en Leo quan la Mia va riure? | Trucava a un taxi. | Comprava un bitllet. | Obria una maleta.

goals:
  title: Objectius
  patterns:
    own-purpose:
      name: Dir amb quina finalitat fas una cosa
      shape: S V O per V O
      notes: purpose-with(per) verb-form-after(per,INFINITIVE) shared-subject
    purpose-for-others:
      name: Fer una cosa pensant en algú altre
      shape: S V perquè S V
      notes: purpose-for-other-with(perquè) form-needed(SUBJUNCTIVE)
      forms:
        - tanco → perquè pugui dormir
        - vaig tancar → perquè pogués dormir
  sentences:
    own-purpose.1:
      say: S [ en=DEFINITE ] Tom=tom | V estalvia=save-money | O [ diners=money ] | L2 per=so-that:per@purpose-with(per) | V2 obrir=open+INFINITIVE | O2 un=INDEFINITE restaurant=restaurant .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: per obrir > obrir / perquè obrir @purpose-with(per) / per obrint @verb-form-after(per,INFINITIVE)
    own-purpose.2:
      say: V faig=do+i | O ioga=yoga | L2 per=so-that:per@purpose-with(per) | V2 reduir=reduce+INFINITIVE | O2 l'~=DEFINITE estrès=stress .
      also:
        - L2 V2 O2 , V O
        - faig ioga per a reduir l'estrès.
        - per a reduir l'estrès, faig ioga.
      not: per reduir > per redueixo / per reduït @verb-form-after(per,INFINITIVE) / a reduir @purpose-with(per)
    own-purpose.3:
      say: S [ la=DEFINITE ] Nina=nina | V estudia=study | M de_valent=hard-adv | L2 per=so-that:per@purpose-with(per) | V2 aconseguir=get+INFINITIVE | O2 una=INDEFINITE beca=scholarship .
      also: L2 V2 O2 , S V M / S , L2 V2 O2 , V M
    own-purpose.4:
      say: V vam=PAST+we pujar=climb | P al=to+DEFINITE turó=hill | L2 per=so-that:per@purpose-with(per) | V2 veure=see+INFINITIVE>watch | O2 la=DEFINITE sortida_del_sol=sunrise .
      also: L2 V2 O2 , V P
      not: per veure > per veiem / per vist @verb-form-after(per,INFINITIVE) / perquè veure @purpose-with(per)
    own-purpose.5:
      say: V premi=press+IMPERATIVE+POLITE | O el=DEFINITE botó=button verd=green | L2 per=so-that:per@purpose-with(per) | V2 confirmar=confirm+INFINITIVE | O2 el=DEFINITE pagament=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V parli=speak+IMPERATIVE+POLITE | M a_poc_a_poc=slowly | L2 perquè=so-that:perquè@purpose-for-other-with(perquè) | S2 [ jo=i ] | O2 ho=it>everything+it@pronoun-repeats-noun(ho) | V2 pugui=can+i+SUBJUNCTIVE | V2b traduir=translate | O2b tot=everything .
      also: L2 S2 O2 V2 V2b O2b , V M
    purpose-for-others.2:
      say: S [ l'~=DEFINITE ] Omar=omar | V va=PAST tancar=close | O les=DEFINITE cortines=curtain | L2 perquè=so-that:perquè@purpose-for-other-with(perquè) | S2 [ la=DEFINITE ] Sara=sara | V2 pogués=can+PAST+SUBJUNCTIVE | V2b dormir=sleep .
      also: L2 S2 V2 V2b , S V O / S V O L2 V2 V2b S2 / S , L2 S2 V2 V2b , V O
      not: perquè la Sara pogués > per la Sara pogués / per_a_què la Sara pogués @purpose-for-other-with(perquè) / perquè la Sara poder @form-needed(SUBJUNCTIVE)
    purpose-for-others.3:
      say: V aguantaré=hold+i+FUTURE | O l'~=DEFINITE escala=ladder:una_escala | L2 perquè=so-that:perquè@purpose-for-other-with(perquè) | S2 [ vostè=you+POLITE ] | V2 no=not caigui=fall+SUBJUNCTIVE .
      also: L2 S2 V2 , V O / V O L2 V2 S2
      not: caigui > caure / caient / caigut @form-needed(SUBJUNCTIVE)
    purpose-for-others.4:
      say: V xiuxiuegem=whisper+we | L2 perquè=so-that:perquè@purpose-for-other-with(perquè) | S2 els=DEFINITE nens=child | X2 no=not | O2 ens=we | V2 sentin=hear+SUBJUNCTIVE .
      also: V L2 X2 O2 V2 S2 / L2 (S2 X2-O2-V2) , V
      not: sentin > sentir / sentint @form-needed(SUBJUNCTIVE) / senti @verb-agrees
    purpose-for-others.5:
      say: V va=PAST+she dibuixar=draw | O un=INDEFINITE esquema=diagram | L2 perquè=so-that:perquè@purpose-for-other-with(perquè) | S2 tothom=everyone | O2 [ ho=it ] | V2 pogués=can+PAST+SUBJUNCTIVE | V2b entendre=understand .
      also: V O L2 O2 V2 V2b S2 / L2 (S2 O2-V2-V2b) , V O
    story.1:
      say: S en=DEFINITE Tom=tom | V ven=sell | O la=DEFINITE furgoneta=van | L2 per=so-that:per | V2 comprar=buy+INFINITIVE | O2 equipament=equipment | R2 per_al=for+DEFINITE seu=his nou=new restaurant=restaurant .
    story.2:
      say: T el=DEFINITE primer=first vespre=evening | V no=not hi_ha=exist | O electricitat=electricity | P al=in+DEFINITE barri=neighborhood .
    story.3:
      say: S el=DEFINITE senyor_Silva=mr-silva | V porta=bring | O espelmes=candle | L2 perquè=so-that:perquè | S2 en=DEFINITE Tom=tom | V2 pugui=can+SUBJUNCTIVE | V2b cuinar=cook .
    story.4:
      say: S l'~=DEFINITE única=only-adj finestra=window il·luminada=bright:il·luminat del=of+DEFINITE carrer=street | T aviat=soon | V atreu=attract | O una=INDEFINITE gentada=crowd encuriosida=curious:encuriosit .
    story.5:
      say: T l'endemà=next+day al=in+DEFINITE vespre=evening , | S en=DEFINITE Tom=tom | V apaga=turn-off | O els=DEFINITE llums=light-lamp | X@focus-last ell=he mateix=self .
  questions:
    - Què ven en Tom? | La furgoneta. | Els fogons. | El pis.
    - Què atreu la gent al restaurant? | La llum de la finestra. | L'olor del menjar. | Els preus baixos.

passing-it-on:
  title: De boca en boca
  patterns:
    reporting-statements:
      name: Explicar què ha dit algú
      shape: S va dir que S V
      notes: that-clause-with(que) reported-tense-shifts
      forms:
        - està → estava
        - és → era
        - arribarà → arribaria
    question-inside:
      name: Incloure una pregunta dins d'una frase
      shape:
        - S V si S V
        - S V on V S
      notes: indirect-question-with(si) question-word-first content-after-verb
  sentences:
    reporting-statements.1:
      say: S [ la=DEFINITE ] Sara=sara | V va=PAST dir=say | L2 que=that-clause | V2 estava=be:estar+she+IMPERFECT@reported-tense-shifts | C2 esgotada=exhausted .
      clauses: 2=O
      also: V S L2 V2 C2
      not: que estava > estava @word-needed(que) / que estant @form-needed(IMPERFECT) / de que estava @word-not-needed(de)
    reporting-statements.2:
      say: S el=DEFINITE propietari=landlord | R em=i | V va=PAST dir=tell | L2 que=that-clause | S2 el=DEFINITE lloguer=rent-noun | V2 incloïa=include+IMPERFECT@reported-tense-shifts | O2 [ l'~=DEFINITE ] electricitat=electricity .
      clauses: 2=O
      also: R V S L2 S2 V2 O2
    reporting-statements.3:
      say: S [ la=DEFINITE ] Nina=nina | V diu=say | L2 que=that-clause@that-clause-with(que) | V2 és=be+she | C2 al·lèrgica=allergic | M2 als=to+DEFINITE cacauets=peanut .
      clauses: 2=O
      also: V S L2 V2 C2 M2
      not: que és > és @word-needed(que) / què és @word-for-this-sense(que,què) / que sigui @form-needed(INDICATIVE)
    reporting-statements.4:
      say: R em=i | V vas=PAST+you dir=tell | L2 que=that-clause | S2 la=DEFINITE salsa=sauce | V2 no=not era=be+IMPERFECT@reported-tense-shifts | C2 picant=spicy !
      clauses: 2=O
      also: R V L2 V2 C2 , S2
    reporting-statements.5:
      say: S la=DEFINITE companyia_aèria=airline | V va=PAST anunciar=announce | L2 que=that-clause | S2 el=DEFINITE vol=flight | V2 arribaria=arrive+CONDITIONAL>be+arrive@reported-tense-shifts | M2 amb_retard=late .
      clauses: 2=O
      also: S V L2 V2 M2 S2
      not: arribaria > arribi / arribés / arribar @form-needed(CONDITIONAL)
    question-inside.1:
      say: V sap=know+you+POLITE | P2 on=where@indirect-question-with(on) | V2 és=be | S2 la=DEFINITE farmàcia=pharmacy més=most propera=near-adj ?
      clauses: 2=O
      also: S2 , V P2 V2
      not: on és > on sigui @form-needed(INDICATIVE) / si on és @word-not-needed(si) / és on @question-word-first
    question-inside.2:
      say: S [ la=DEFINITE ] Mia=mia | V va=PAST preguntar=ask | L2 si=whether@indirect-question-with(si) | S2 el=DEFINITE lliurament=delivery | V2 era=be+IMPERFECT | C2 gratuït=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 C2 S2
      not: si > que / què @indirect-question-with(si) / sí @word-for-this-sense(si,sí)
    question-inside.3:
      say: V no=not recordo=remember+i | M2 quant=how-much@indirect-question-with(quant) | V2 costa=cost | S2 l'~=DEFINITE assegurança=insurance .
      clauses: 2=O
      also: S2 , V M2 V2
      not: quant costa > quan costa @word-for-this-sense(quant,quan) / quanta costa @word-never-changes(quant) / quant costar @verb-agrees
    question-inside.4:
      say: S la=DEFINITE professora=professor+FEMININE | V va=PAST explicar=explain | M2 per_què=why@indirect-question-with(per_què) | V2 havia=PAST_PERFECT fracassat=fail | S2 l'~=DEFINITE experiment=experiment .
      clauses: 2=O
      also: S V M2 S2 V2
    question-inside.5:
      say: V podria=can+you+POLITE+CONDITIONAL | Vb comprovar=check | L2 si=whether@indirect-question-with(si) | V2 ha=PERFECT arribat=arrive | S2 el=DEFINITE [ meu=my ] paquet=package ?
      clauses: 2=O
      also: V Vb L2 S2 V2
    story.1:
      say: S en=DEFINITE Leo=leo | V diu=tell | R a=to en=DEFINITE Tom=tom | L2 que=that-clause | T2 aquesta_nit=tonight | V2@verb-before-new-subject vindrà=come+FUTURE | S2@new-subject-last un=INDEFINITE famós=famous crític=critic gastronòmic=food .
      clauses: 2=O
    story.2:
      say: S en=DEFINITE Tom=tom | V no=not sap=know | C2 qui=who | V2 és=be | S2 el=DEFINITE crític=critic , | L3 i=and per_això=so | S3 tots=all>every els=DEFINITE clients=customer>guest | V3 reben=receive>get | O3 unes=INDEFINITE postres=dessert de_franc=for-free>free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T a=at mitjanit=midnight , | S en=DEFINITE Leo=leo | V truca=call | L2 i=and | V2 pregunta=ask | L3 si=whether | S3 la=DEFINITE nit=night>evening | V3 ha=PERFECT anat=go | M3 bé=well .
      clauses: 2=main 3=O2
    story.4:
      say: S tothom=everyone | V ha=PERFECT quedat=remain>be | C encantat=delighted , | L2 però=but | S2 quin=which client=customer>guest | V2 era=be+IMPERFECT | C2 el=DEFINITE crític=critic ?
      clauses: 2=main
    story.5:
      say: X perdona=sorry , | V he=PERFECT+i confós=confuse-mix-up | O les=DEFINITE dates=date , | L2 i=and | S2 la=DEFINITE crítica=critic+FEMININE | V2 ve=come | T2 demà=tomorrow .
      clauses: 2=main
  questions:
    - Què dona en Tom a cada client? | Unes postres. | Un cafè. | Un descompte.
    - Per què es disculpa en Leo? | S'ha equivocat de dia. | S'ha oblidat de pagar. | Ha despertat en Tom.

at-work:
  title: A la feina
  patterns:
    asking-someone-to:
      name: Demanar o manar a algú que faci una cosa
      shape: S V a R que V O
      notes: ask-someone-with(que) demand-takes-form(SUBJUNCTIVE)
      forms:
        - demana → que prepari
        - va demanar → que preparés
    how-long-since:
      name: Dir quant fa i des de quan
      shape:
        - fa T que S V
        - S V des de T
      notes: since-with(fa_…_que) since-with(des_de) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: S la=DEFINITE senyora_Novak=ms-novak | V va=PAST demanar=ask-request | R a=to [ la=DEFINITE ] Mia=mia | L2 que=that-clause@ask-someone-with(que) | V2 preparés=prepare+PAST+SUBJUNCTIVE | O2 una=INDEFINITE presentació=presentation .
      clauses: 2=O
      not: preparés > preparava / prepara / prepararia @demand-takes-form(SUBJUNCTIVE)
    asking-someone-to.2:
      say: S la=DEFINITE [ meva=my ] cap=boss | R em=i | V va=PAST dir=tell-instruct | L2 que=that-clause@ask-someone-with(que) | V2 actualitzés=update+PAST+SUBJUNCTIVE | O2 el=DEFINITE web=website .
      clauses: 2=O
      also: R V S L2 V2 O2
    asking-someone-to.3:
      say: V vol=want+you+POLITE | L2 que=that-clause@ask-someone-with(que) | V2 assisteixi=attend+i+SUBJUNCTIVE | O2 a=to la=DEFINITE reunió=meeting ?
      clauses: 2=O
      not: que assisteixi > que assisteixo / que assistiré @demand-takes-form(SUBJUNCTIVE) / assisteixi @word-needed(que)
    asking-someone-to.4:
      say: S [ l'~=DEFINITE ] Omar=omar | V va=PAST dir=tell-instruct | R als=to+DEFINITE [ seus=his ] alumnes=student:un_alumne | L2 que=that-clause@ask-someone-with(que) | X2 no=not | O2 l'~=he | V2 interrompessin=interrupt+they+PAST+SUBJUNCTIVE .
      clauses: 2=O
    asking-someone-to.5:
      say: X [ si_us_plau=please ] , | V demani=ask-request+IMPERATIVE+POLITE | R ~'ls=they | L2 que=that-clause@ask-someone-with(que) | V2 lliurin=deliver+SUBJUNCTIVE | O2 la=DEFINITE mercaderia=goods | T2 dilluns=monday .
      clauses: 2=O
      also: (X , V R / V R , X ,) L2 (V2 (O2 T2) / T2 V2 O2) / V R L2 (V2 (O2 T2) / T2 V2 O2) , X
      not: lliurin > lliuren / lliuraran / lliurant @demand-takes-form(SUBJUNCTIVE)
    how-long-since.1:
      say: T fa=ago>for-duration@since-with(fa_…_que) sis=six anys=year que=LINKER | S [ la=DEFINITE ] Sara=sara | V treballa=work@present-for-continuing | P en=at aquesta=this clínica=clinic .
      also:
        - S T V P / T V P , S
        - la Sara treballa en aquesta clínica des de fa sis anys.
        - la Sara treballa des de fa sis anys en aquesta clínica.
        - des de fa sis anys, la Sara treballa en aquesta clínica.
        - T V S P
        - la Sara, des de fa sis anys, treballa en aquesta clínica.
        - la Sara treballa en aquesta clínica fa sis anys.
      not: fa > fan @word-never-changes(fa) / per / des_de @since-with(fa_…_que)
    how-long-since.2:
      say: T quant_de_temps=how-long fa=ago@since-with(fa_…_que) que=LINKER | V és=be+you+POLITE@present-for-continuing | C periodista=journalist ?
      not: que és > és @word-needed(que) / que serà / que sigui @present-for-continuing
    how-long-since.3:
      say: V esperem=wait+we@present-for-continuing | O la=DEFINITE seva=your+POLITE decisió=decision | T des_de=since@since-with(des_de) dimarts=tuesday .
      also: (T V) O
      not: des_de > fa / des / des_que @since-with(des_de)
    how-long-since.4:
      say: V està=be:estar+he@present-for-continuing | C a_l'atur=unemployed | L2 des_que=since@since-with(des_que) | V2 va=PAST tancar=close | S2 la=DEFINITE fàbrica=factory .
      also: V C L2 S2 V2 / L2 (V2 S2) , V C
    how-long-since.5:
      say: T fa=ago>for-duration@since-with(fa_…_que) tres=three hores=hour que=LINKER | V analitzo=analyze+i@present-for-continuing | O aquests=this resultats=result .
    story.1:
      say: S la=DEFINITE senyora_Novak=ms-novak | V demana=ask-request | R a=to la=DEFINITE Mia=mia | L2 que=that-clause | V2 dissenyi=design-verb+SUBJUNCTIVE | O2 un=INDEFINITE logotip=logo | R2 per_a=for un=INDEFINITE forn_de_pa=bakery .
      clauses: 2=O
    story.2:
      say: V estic=PROGRESSIVE+i dibuixant=draw | T des_de=since dilluns=monday | L2 i=and | S2 cap=none>every idea=idea | V2 no=not serveix=work-function:servir>be+useless !
      clauses: 2=main
    story.3:
      say: S la=DEFINITE senyora_Novak=ms-novak | V rebutja=reject | O deu=ten dibuixos=drawing , | L2 però=but | V2 mira_fixament=stare | O2 un=INDEFINITE simple=plain cercle=circle marró=brown .
      clauses: 2=main
    story.4:
      say: V vull=want+i | L2 que=that-clause | V2 enviï=send+you+SUBJUNCTIVE | O2 aquesta=this galeta=cookie magnífica=magnificent | R2 al=to+DEFINITE forner=baker .
      clauses: 2=O
    story.5:
      say: S la=DEFINITE Mia=mia | V assenteix=nod | L2 i=and , | M2 en_secret=secretly , | V2 dona_les_gràcies=thank | R2 a=to la=DEFINITE tassa=cup de=of cafè=coffee | S3 que=RELATIVE | V3 ha=PERFECT deixat=leave-behind | O3 la=DEFINITE marca=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Qui necessita un logotip? | Un forner. | Un metge. | Un perruquer.
    - D'on ha sortit el cercle marró? | D'una tassa de cafè. | D'un bolígraf trencat. | D'una galeta de xocolata.

then-and-now:
  title: Abans i ara
  patterns:
    past-habits:
      name: Parlar de costums del passat
      shape: abans S V+ava O
      notes: past-habit-with(-ava) imperfective-for-ongoing
      forms:
        - tocar → tocava, tocaves, tocava, tocàvem, tocàveu, tocaven
        - viure → vivia
    start-stop-become:
      name: Començar, deixar de fer i canviar
      shape:
        - S comença a Vb
        - S deixa de Vb
        - S es torna C
      notes: start-stop-with(començar_a) start-stop-with(deixar_de) become-with(tornar-se)
  sentences:
    past-habits.1:
      say: T [ abans=formerly:abans ] | V tocava=play-music+i+IMPERFECT@past-habit-with(-ava) | O la=DEFINITE flauta=flute | Tb cada=every dia=day .
      also: T (V Tb) O / V (O Tb) , T
      not: tocava > tocant / tocat / tocar @past-habit-with(tocava)
    past-habits.2:
      say: T [ abans=formerly:abans ] | S el=DEFINITE senyor_Silva=mr-silva | V dissenyava=design-verb+IMPERFECT@past-habit-with(-ava) | O motors=engine per_a=for vaixells=ship .
      also: S (T V) O / S V O , T
    past-habits.3:
      say: V solíem=HABITUAL+we+IMPERFECT@past-habit-with(solíem) | Vb nedar=swim | P a_prop=near de=of la=DEFINITE cascada=waterfall .
      also: P V Vb
      not: nedar > nedant @verb-form-after(soler,INFINITIVE) / a nedar @word-not-needed(a) / nedem @one-verb-changes
    past-habits.4:
      say: T [ abans=formerly:abans ] | V col·leccionava=collect+you+POLITE+IMPERFECT@past-habit-with(-ava) | O postals=postcard ?
      also: V O , T / V T O
    past-habits.5:
      say: T [ abans=formerly:abans ] | S els=DEFINITE [ meus=my ] pares=parent | V no=not tancaven=close+IMPERFECT>lock@past-habit-with(-aven) | O la=DEFINITE porta=door | M amb=with clau=key>lock .
      also: (T S) V (O M) / S V (O M) , T
      not: tancaven > tancava @verb-agrees / tancant / tancat @past-habit-with(tancaven)
    start-stop-become.1:
      say: S [ la=DEFINITE ] Mia=mia | V ha=PERFECT començat=start@start-stop-with(començar_a) | Vb a=to anar=go | P al=to+DEFINITE gimnàs=gym .
      not: a anar > anar / en anar @verb-takes-preposition(començar,a) / a va @one-verb-changes
    start-stop-become.2:
      say: S la=DEFINITE vostra=your filla=daughter | V ha=PERFECT deixat=stop-doing@start-stop-with(deixar_de) | Vb de=LINKER tossir=cough | T a=at la=DEFINITE nit=night ?
      also: V Vb T , S / V Vb S T / T , S V Vb
      not: de tossir > tossir / a tossir @verb-takes-preposition(deixar,de) / de tossint @verb-form-after(de,INFINITIVE)
    start-stop-become.3:
      say: S [ la=DEFINITE ] Nina=nina | V es=REFLEXIVE vol=want | Vb fer=become:fer-se@become-with(fer-se) | C investigadora=researcher+FEMININE | T després_de=after la=DEFINITE graduació=graduation .
      also: T , S V Vb C / S , T , V Vb C
    start-stop-become.4:
      say: V vaig=PAST+i deixar=stop-doing@start-stop-with(deixar_de) | Vb d'~=LINKER afaitar=shave ~-me=REFLEXIVE | L2 perquè=because | V2 volia=want+i+IMPERFECT | V2b [ portar=wear ] | O2 barba=beard .
      not: d'~ afaitar > afaitar / a afaitar @verb-takes-preposition(deixar,de) / d'~ afaitant @verb-form-after(de,INFINITIVE)
    start-stop-become.5:
      say: S el=DEFINITE clima=climate d'~=of>in aquesta=this regió=region | V s'~=REFLEXIVE està=PROGRESSIVE tornant=become@become-with(tornar-se) | C més=more sec=dry .
    story.1:
      say: S el=DEFINITE senyor_Silva=mr-silva | V solia=HABITUAL+IMPERFECT | Vb ballar=dance | M amb=with la=DEFINITE seva=his dona=wife | P al_costat_de=next-to la=DEFINITE font=fountain .
    story.2:
      say: L2 quan=when-link>after | S2 ella=she | V2 va=PAST morir=die , | V va=PAST+he deixar=stop-doing | Vb d'~=LINKER anar=go | P ~-hi=there:hi | L3 i=and | V3 es=REFLEXIVE va=PAST quedar=become:quedar-se | C3 molt=very sol=lonely .
      clauses: 3=main
    story.3:
      say: T un=one diumenge=sunday , | S l'~=DEFINITE Omar=omar | O l'~=he | P@pronoun-before-verb hi=there:hi | V porta=take-somewhere | L2 i=and | V2 comença=start | V2b a=to tocar=play-music | O2@object-after-verb la=DEFINITE cançó=song preferida=favorite d'~=of ella=she>her .
      clauses: 2=main
    story.4:
      say: S la=DEFINITE filleta=daughter+small de=of l'~=DEFINITE Omar=omar | V agafa=grab | O les=DEFINITE mans=hand del=of+DEFINITE senyor_Silva=mr-silva , | L2 i=and | S2 tots_dos=both>they | V2 ballen=dance .
      clauses: 2=main
    story.5:
      say: S la=DEFINITE meva=my dona=wife | X també=also | R em=i>my+i | V trepitjava=step-verb+IMPERFECT | O els=DEFINITE peus=foot !
  questions:
    - On solien ballar el senyor Silva i la seva dona? | Al costat de la font. | Al pont. | Al seu jardí.
    - Qui balla ara amb el senyor Silva? | La filla de l'Omar. | La dona de l'Omar. | La mare de l'Omar.

the-news:
  title: Les notícies
  patterns:
    what-was-done:
      name: Dir què s'ha fet a una cosa
      shape:
        - S va ser V+t per E
        - es V S
      notes: passive-with(ser) agent-with(per) passive-with(es)
      forms:
        - detenir → detingut, detinguda, detinguts, detingudes
        - han descobert → s'ha descobert
    people-in-general:
      name: Dir què fa la gent en general
      shape:
        - es V
        - la gent V O
      notes: people-in-general-with(es) people-in-general-with(la_gent)
      forms:
        - es cuina, se celebra, s'ha de
  sentences:
    what-was-done.1:
      say: S el=DEFINITE pont=bridge vell=old | V va=PAST quedar=remain>PASSIVE@passive-with(quedar) malmès=damage-verb+PARTICIPLE | E per=by@agent-with(per) la=DEFINITE tempesta=storm .
      also:
        - el vell pont va quedar malmès per la tempesta.
        - la tempesta va malmetre el pont vell.
        - la tempesta va malmetre el vell pont.
      not: malmès per > malmesa per @adjective-agrees / malmetre per @form-needed(PARTICIPLE) / malmès per_a @agent-with(per)
    what-was-done.2:
      say: S dos=two homes=man | V van=PAST ser=PASSIVE@passive-with(ser) detinguts=arrest+PARTICIPLE | T ahir=yesterday | P a=at la=DEFINITE frontera=border .
      also:
        - S V P T / T S V P / T V (S P) / (T P) (S V) / V S (T P)
        - S T V P / P S V T / P V S T
        - ahir van detenir dos homes a la frontera.
        - van detenir dos homes a la frontera ahir.
        - van detenir dos homes ahir a la frontera.
        - ahir a la frontera van detenir dos homes.
      not: ser detinguts > ser detingut @adjective-agrees / ser detenir @form-needed(PARTICIPLE) / són detinguts @one-verb-changes
    what-was-done.3:
      say: S la=DEFINITE biblioteca=library | V es=PASSIVE@passive-with(es) reconstruirà=rebuild+FUTURE | T l'~=DEFINITE any=year que_ve=next:que_ve .
      also: T (S V) / V (S T) / S T V
    what-was-done.4:
      say: V@verb-before-new-subject s'~=PASSIVE@passive-with(es) ha=PERFECT descobert=discover | S una=INDEFINITE aranya=spider rara=rare | P en=in una=INDEFINITE cova=cave .
      also:
        - (P V) S / S V P
        - s'ha descobert una rara aranya en una cova.
        - en una cova s'ha descobert una rara aranya.
        - han descobert una aranya rara en una cova.
        - en una cova han descobert una aranya rara.
        - han descobert en una cova una aranya rara.
        - han descobert una rara aranya en una cova.
      not: s'~ ha descobert > s'~ han descobert @verb-agrees / es ha descobert @form-by-next-sound(s') / s'~ ha descobrir @verb-form-after(ha,PARTICIPLE)
    what-was-done.5:
      say: X no=not | Xb@pronoun-before-verb se=IMPERSONAL@passive-with(se) | O ~'ns=we | V@verb-after-clitics va=PAST advertir=warn | M dels=of+DEFINITE>about riscos=risk .
    people-in-general.1:
      say: P a=in l'~=DEFINITE Índia=india | V es=IMPERSONAL>people@people-in-general-with(es) cuina=cook | M amb=with moltes=many espècies=spice diferents=different .
      also:
        - V (M P)
        - a l'Índia cuinen amb moltes espècies diferents.
        - cuinen amb moltes espècies diferents, a l'Índia.
      not: es cuina > es cuinen @form-needed(SINGULAR) / és cuina @word-for-this-sense(es,és) / es cuinar @form-needed(THIRD_PERSON)
    people-in-general.2:
      say: S la=DEFINITE gent=people@people-in-general-with(la_gent) | V malbarata=waste | O una=INDEFINITE quantitat=amount enorme=huge de=of menjar=food .
      also: la gent malbarata una enorme quantitat de menjar.
      not: la gent malbarata > gent malbarata @definite-for-general / els gent malbarata @article-agrees / la gent malbaratar @verb-agrees
    people-in-general.3:
      say: V no=not [ t'~=REFLEXIVE ] has=should+you>should+one-general@people-in-general-with(tu) de=should+PART | Vb creure=believe | O tots=all>every els=DEFINITE titulars=headline .
    people-in-general.4:
      say: M com=how | V se=IMPERSONAL>people@people-in-general-with(se) celebra=celebrate | T normalment=normally | S un=INDEFINITE casament=wedding , | P aquí=here ?
      also: M V (T S P) / P M V (T S) / T , M V (S P) / (P T) M V S
    people-in-general.5:
      say: P als=in+DEFINITE pobles=village costaners=coastal | T generalment=generally | V@verb-before-new-subject es=IMPERSONAL>people@people-in-general-with(es) menja=eat | S més=more peix=fish .
      also: T P V S / P V (T S) / (T V) S P
      not: es menja > es menjar @form-needed(THIRD_PERSON) / és menja @word-for-this-sense(es,és) / menja es @pronoun-before-verb
    story.1:
      say: S la=DEFINITE gent=people | T rarament=rarely | V llegeix=read | O els=DEFINITE articles=article seriosos=serious d'~=of en=DEFINITE Leo=leo sobre=about economia=economy .
    story.2:
      say: T un_dia=one-day | V puja=climb+he | P a=to un=INDEFINITE arbre=tree | L2 per=so-that:per | V2 rescatar=rescue+INFINITIVE | O2 un=INDEFINITE lloro=parrot | L3 i=and | V3 no=not en=from+it pot=can | V3b baixar=descend .
      clauses: 3=main
    story.3:
      say: S el=DEFINITE lloro=parrot | V vola=fly | P cap_a=toward casa=home , | L2 però=but | S2 en=DEFINITE Leo=leo | V2 és=PASSIVE rescatat=rescue | E2 pels=by+DEFINITE bombers=firefighter .
      clauses: 2=main
    story.4:
      say: T l'endemà=next+day al=in+DEFINITE matí=morning , | S la=DEFINITE seva=his foto=photo | V es=PASSIVE publica=publish>print | P a=in tots=all>every els=DEFINITE diaris=newspaper .
    story.5:
      say: T després_de=after deu=ten anys=year , | Tb per_fi=finally:per_fi | V soc=be+i | C una=INDEFINITE celebritat=celebrity !
  questions:
    - De què tracten els articles d'en Leo? | D'economia. | D'animals salvatges. | De gent famosa.
    - Què li passa al lloro? | Vola cap a casa. | L'agafen els bombers. | Es queda a l'arbre.

guessing:
  title: Suposicions
  patterns:
    what-may-be:
      name: Dir què pot ser cert
      shape:
        - potser S V
        - pot ser que S V
        - S podria Vb
      notes: possibility-with(potser) verb-form-after(pot_ser_que,SUBJUNCTIVE) possibility-with(podria)
      forms:
        - potser té = pot ser que tingui
    must-or-seems:
      name: Dir què deu ser cert o què ho sembla
      shape:
        - S deu Vb C
        - S sembla C
      notes: deduction-with(deure) seeming-with(semblar)
      forms:
        - deure → dec, deus, deu, devem, deveu, deuen
  sentences:
    what-may-be.1:
      say: X potser=perhaps>may+perhaps@possibility-with(potser) | S les=DEFINITE claus=key | V són=be | P a=in la=DEFINITE [ teva=your ] motxilla=backpack .
      also:
        - S X V P / S V P , X / X V P , S
        - S V X P
      not: són > siguin @verb-form-after(potser,INDICATIVE) / ser / és @verb-agrees
    what-may-be.2:
      say: V pot=may@possibility-with(pot_ser_que) ser=be | L2 que=that-clause | V2 tingui=have+you+POLITE+SUBJUNCTIVE | O2 una=INDEFINITE infecció=infection lleu=mild .
      clauses: 2=S
      also: pot ser que tingui una lleu infecció.
      not: tingui > té / tindrà / tenint @verb-form-after(pot_ser_que,SUBJUNCTIVE)
    what-may-be.3:
      say: T aquesta_nit=tonight | V hi=exist+PART podria=may+CONDITIONAL@possibility-with(podria) | Vb haver=exist | O una=INDEFINITE tempesta_de_neu=snowstorm .
      also: V Vb (O T)
      not: hi podria haver > podria haver @word-needed(hi) / hi podria ha @one-verb-changes / hi podria d'~ haver @word-not-needed(de)
    what-may-be.4:
      say: V no=not [ us=REFLEXIVE ] mengeu=eat+you-plural+IMPERATIVE | O aquests=this>that bolets=mushroom , | L2 [ perquè=because ] | V2 podrien=may+they+CONDITIONAL@possibility-with(podrien) | V2b ser=be | C2 verinosos=poisonous .
    what-may-be.5:
      say: X potser=perhaps>may+perhaps@possibility-with(potser) | V no=not arribarem=reach+we+FUTURE | P al=to+DEFINITE port=harbor | T abans_de=before la=DEFINITE posta_de_sol=sunset .
      also: X V T P / (T X) V P
    must-or-seems.1:
      say: V deu=must-deduction+you+POLITE@deduction-with(deure) | Vb estar=be:estar | C molt=very orgullosa=proud | M de=of la=DEFINITE [ seva=your+POLITE ] filla=daughter .
      not: deu estar > deu d'~ estar @word-not-needed(de) / deu està @one-verb-changes / deus estar @form-matches-listener
    must-or-seems.2:
      say: S la=DEFINITE senyora_Novak=ms-novak | V sembla=seem@seeming-with(semblar) | C satisfeta=satisfied | M amb=with el=DEFINITE meu=my progrés=progress .
    must-or-seems.3:
      say: V hi=exist+PART deu=must-deduction@deduction-with(deure) | Vb haver=exist | O un=INDEFINITE error=mistake | P en=in aquests=this càlculs=calculation .
      also:
        - P V Vb O
        - hi ha d'haver un error en aquests càlculs.
        - en aquests càlculs hi ha d'haver un error.
      not: hi deu haver > deu haver @word-needed(hi) / hi deu ha @one-verb-changes / hi deu d'~ haver @word-not-needed(de)
    must-or-seems.4:
      say: S els=DEFINITE preus=price d'~=of aquest=this hotel=hotel | V semblen=seem@seeming-with(semblar) | C raonables=reasonable .
      also: V C , S
      not: semblen raonables > sembla raonables @verb-agrees / semblen raonable @adjective-agrees / s'assemblen raonables @word-for-this-sense(semblar,assemblar-se)
    must-or-seems.5:
      say: S aquesta=this polsera=bracelet | V és=be | C molt=very barata=cheap , | L2 o_sigui_que=so:o_sigui_que | V2 deu=must-deduction+it@deduction-with(deure) | V2b ser=be | C2 falsa=fake .
      clauses: 2=main
      also: V C , S , L2 V2 V2b C2
    story.1:
      say: S la=DEFINITE Sara=sara | V arriba=arrive>come | P a=to casa=home | L2 i=and | V2 troba=find | O2 un=INDEFINITE estrany=strange objecte=object negre=black | P2 sobre=on la=DEFINITE taula=table .
      clauses: 2=main
    story.2:
      say: V pensa=think+she | L2 que=that-clause | X2 potser=perhaps>may | V2 és=be+it | C2 una=INDEFINITE roca=rock | M2 per_a=for la=DEFINITE classe=lesson de=of l'~=DEFINITE Omar=omar sobre=about volcans=volcano .
      clauses: 2=O
    story.3:
      say: S això=this | V deu=must-deduction | Vb tenir=have>be | O un=one milió=million d'~=of anys=year !
    story.4:
      say: S l'~=DEFINITE Omar=omar | V sembla=seem | C avergonyit=embarrassed | L2 i=and , | M2 sense_dir_res=quietly:sense_dir_res , | P2@pronoun-before-verb hi=on+it | V2 posa=put | O2 una=INDEFINITE espelma=candle .
      clauses: 2=main
    story.5:
      say: S la=DEFINITE Sara=sara | R li=he | V fa_un_petó=kiss | L2 i=and , | M2 amb_valentia=bravely , | V2 es=REFLEXIVE menja=eat | O2 un=INDEFINITE tros=piece del=of+DEFINITE seu=her pastís=cake d'~=of aniversari=birthday .
      clauses: 2=main
  questions:
    - Què es pensa la Sara que és l'objecte? | Una roca. | Un barret. | Una joguina.
    - Què és en realitat l'objecte? | Un pastís. | Un llum. | Un pa.

obstacles:
  title: Obstacles
  patterns:
    too-or-enough:
      name: Dir que n'hi ha massa o que n'hi ha prou
      shape:
        - S V massa C per a …
        - S V prou C per V
      notes: too-much-with(massa) enough-with(prou) verb-form-after(per,INFINITIVE)
    against-expectation:
      name: Dir que una cosa és certa malgrat tot
      shape:
        - tot i que S V , S V
        - S V , tot i que S V
      notes: although-with(tot_i_que) verb-form-after(tot_i_que,INDICATIVE)
  sentences:
    too-or-enough.1:
      say: S aquest=this carrer=street | V és=be | C massa=too@too-much-with(massa) estret=narrow | M per_a=for un=INDEFINITE autobús=bus .
      also: M , S V C / S , M , V C
      not: massa estret > estret massa @word-before-word(massa,estret) / massa d'~ estret @word-not-needed(de) / massa estreta @adjective-agrees
    too-or-enough.2:
      say: S el=DEFINITE ganivet=knife | V no=not és=be | C prou=enough@enough-with(prou) esmolat=sharp | L2 per=so-that:per | V2 tallar=cut+INFINITIVE | O2 la=DEFINITE pinya=pineapple .
      also:
        - L2 V2 O2 , S V C
        - el ganivet no és prou esmolat per a tallar la pinya.
        - per a tallar la pinya, el ganivet no és prou esmolat.
      not: prou esmolat per > esmolat prou per @word-before-word(prou,esmolat) / prou esmolat a @fixed-pair(prou,per) / prou esmolat @word-needed(per)
    too-or-enough.3:
      say: V no=not tinc=have+i | O prou=enough@enough-with(prou) paciència=patience | L2 per=so-that:per | V2 jugar=play+INFINITIVE | O2 a=at escacs=chess .
      also: L2 V2 O2 , V O
    too-or-enough.4:
      say: V hi_ha=exist | O massa=too+much@too-much-with(massa) plàstic=plastic | P a=in l'~=DEFINITE oceà=ocean .
      also: P V O
      not: massa plàstic > plàstic massa @word-before-noun(massa) / massa el plàstic @word-not-needed(el) / masses plàstic @word-never-changes(massa)
    too-or-enough.5:
      say: S el=DEFINITE seu=your+POLITE fill=son | V és=be | C prou=enough@enough-with(prou) gran=big>old | L2 per=so-that:per | V2 viatjar=travel+INFINITIVE | M2 sol=alone ?
      also: V C L2 V2 M2 , S / V (C S) L2 V2 M2
    against-expectation.1:
      say: L2 tot_i_que=although@although-with(tot_i_que) | S2 el=DEFINITE camí=path | V2 era=be+IMPERFECT | C2 costerut=steep , | V vam=PAST+we arribar=reach | P al=to+DEFINITE cim=top .
      also:
        - V P , L2 S2 V2 C2
        - malgrat el camí costerut, vam arribar al cim.
        - tot i el camí costerut, vam arribar al cim.
        - vam arribar al cim malgrat el camí costerut.
        - vam arribar al cim tot i el camí costerut.
        - L2 V2 C2 S2 , V P
        - S2 V2 C2 , L2 V P
      not: tot_i_que > tot_i / malgrat / encara @although-with(tot_i_que)
    against-expectation.2:
      say: L2 tot_i_que=although@although-with(tot_i_que) | V2 té=have+she>be+she | O2 talent=talent>talented , | V no=not té=have+she | O@object-after-verb gaire=much:gaire confiança=confidence [ en=in ella=she mateixa=self ] .
      also:
        - V O , L2 V2 O2
        - V2 O2 , L2 V O
    against-expectation.3:
      say: E m'~=i | V encanta=love:encantar | S la=DEFINITE meva=my professió=profession , | L2 tot_i_que=although@although-with(tot_i_que) | T2 sovint=often | V2 és=be+it | C2 estressant=stressful .
      also:
        - (E-V S) , L2 (T2 V2 C2 / V2 (T2 C2)) / L2 (T2 V2 C2 / V2 (T2 C2)) , (E-V S)
        - L2 E V S , (T2 V2) C2
    against-expectation.4:
      say: L2 tot_i_que=although@although-with(tot_i_que) | V2 discuteixen=argue+they | T2 sovint=often , | O@pronoun-before-verb es=each-other | V respecten=respect-verb+they .
      also:
        - L2 T2 V2 , O V / O V , L2 (V2 T2)
        - (V2 T2) , L2 O V
      not: tot_i_que discuteixen > malgrat discuteixen / tot_i discuteixen @although-with(tot_i_que) / tot_i_que discuteix @verb-agrees
    against-expectation.5:
      say: O em=i | V va=PAST+he reconèixer=recognize , | L2 tot_i_que=although@although-with(tot_i_que) | S2 [ jo=i ] | V2 portava=wear+IMPERFECT | O2 casc=helmet .
      also: L2 S2 V2 O2 , O V
      not: tot_i_que > malgrat / tot_i / a_pesar_de @although-with(tot_i_que)
    story.1:
      say: S el=DEFINITE restaurant=restaurant d'~=of en=DEFINITE Tom=tom | V és=be | C massa=too petit=small | M per_a=for la=DEFINITE festa=party d'~=of aniversari=birthday de=of la=DEFINITE Nina=nina .
    story.2:
      say: L2 tot_i_que=although | V2 té=have+he | O2 prou=enough menjar=food | R2 per_a=for tothom=everyone , | X només=only | V té=have+he | O dotze=twelve cadires=chair .
    story.3:
      say: L2 tot_i_que=although | S2 el=DEFINITE senyor_Silva=mr-silva | V2 odia=hate | O2 la=DEFINITE música=music forta=loud , | V ofereix=offer+he | M generosament=generously | O el=DEFINITE seu=his jardí=garden .
    story.4:
      say: T a=at mitjanit=midnight , | S els=DEFINITE estudiants=student | V estan=be:estar | C massa=too cansats=tired | L2 per=so-that:per | V2 ballar=dance+INFINITIVE , | L3 i=and | S3 la=DEFINITE música=music | V3 para=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone només=only una=one cançó=song més=more , | X si_us_plau=please , | L2 i=and | M2@fragment-alone una_mica=a-little més=more fort=loudly !
      clauses: 2=main
  questions:
    - Què li falta a en Tom? | Cadires. | Menjar. | Plats.
    - Qui vol més música a mitjanit? | El senyor Silva. | La Nina. | Els estudiants.
