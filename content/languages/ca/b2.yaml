imagining:
  title: Imaginar
  patterns:
    unreal-condition:
      name: Imaginar una situació diferent
      shape:
        - si S V+és , S V+ia
        - S V+ia si S V+és
      notes: unreal-condition-with(si) past-form-for-unreal unreal-result-with(-ia)
      forms:
        - tenir → tingués, tindria
        - ser → fos, seria
        - fer → fes, faria
    making-wishes:
      name: Expressar un desig
      shape:
        - tant de bo S V+és
        - E agradaria que S V+és
      notes: wish-with(tant_de_bo) subjunctive-for-unreal past-form-for-unreal
      forms:
        - poder → pogués, poguessis, pogués, poguéssim, poguéssiu, poguessin
  sentences:
    unreal-condition.1:
      say: L2 si=if | V2 tingués=have+i+PAST+SUBJUNCTIVE@unreal-condition-with(si_tingués) | O2 més=more temps=time , | V aprendria=learn+i+CONDITIONAL@unreal-result-with(aprendria) | O una=INDEFINITE altra=other llengua=language .
      also: V O L2 V2 O2
      not: tingués > tindria / tingui / tindré @unreal-condition-with(si_tingués)
    unreal-condition.2:
      say: O què=what | V faries=do+you+CONDITIONAL@unreal-result-with(faries) | L2 si=if | V2 fossis=be+you+PAST+SUBJUNCTIVE@past-form-for-unreal | C2 milionari=millionaire ?
      also: L2 V2 C2 , O V
      not: fossis > series / siguis / seràs @unreal-condition-with(si_fossis)
    unreal-condition.3:
      say: L2 si=if | S2 els=DEFINITE [ nostres=our ] sous=salary | V2 fossin=be+PAST+SUBJUNCTIVE@past-form-for-unreal | C2 més=more alts=high , | V compraríem=buy+we+CONDITIONAL@unreal-result-with(compraríem) | O un=INDEFINITE pis=apartment més=more gran=big .
      also: V O L2 S2 V2 C2
    unreal-condition.4:
      say: S els=DEFINITE ciclistes=cyclist | V se=REFLEXIVE sentirien=feel+CONDITIONAL@unreal-result-with(sentirien) | C més=more segurs=safe | L2 si=if | S2 aquest=this túnel=tunnel | V2 tingués=have+PAST+SUBJUNCTIVE | O2 més=more bona=good il·luminació=lighting .
      also:
        - L2 S2 V2 O2 , S V C / S , L2 S2 V2 O2 , V C
        - els ciclistes se sentirien més segurs si aquest túnel tingués il·luminació més bona.
        - si aquest túnel tingués il·luminació més bona, els ciclistes se sentirien més segurs.
      not: sentirien > sentissin / sentin @unreal-result-with(sentirien) / sentiria @verb-agrees
    unreal-condition.5:
      say: L2 si=if | S2 les=DEFINITE abelles=bee | V2 desapareguessin=disappear+PAST+SUBJUNCTIVE@past-form-for-unreal , | S moltes=many espècies=species de=of plantes=plant | V no=not sobreviurien=survive+CONDITIONAL .
      also:
        - L2 V2 S2 , S V / S V L2 (S2 V2)
        - S , L2 (S2 V2) , V
    making-wishes.1:
      say: X@particle-first(tant_de_bo) tant_de_bo=wish:tant_de_bo>i+wish@wish-with(tant_de_bo) | V tingués=have+i+PAST+SUBJUNCTIVE | O més=more energia=energy | T al=in+DEFINITE matí=morning .
      also: (X T) V O / X V T O
      not: tingués > tinc / tindria / tenia @verb-form-after(tant_de_bo,SUBJUNCTIVE)
    making-wishes.2:
      say: X@particle-first(tant_de_bo) tant_de_bo=wish:tant_de_bo>i+wish@wish-with(tant_de_bo) | S la=DEFINITE [ meva=my ] companya_d'habitació=roommate+FEMININE | V no=not ronqués=snore+PAST+SUBJUNCTIVE | M tan=so-degree fort=loudly .
      also: X V M , S
      not: ronqués > ronca / roncaria / roncava @verb-form-after(tant_de_bo,SUBJUNCTIVE)
    making-wishes.3:
      say: S [ la=DEFINITE ] Sara=sara | V voldria=want+CONDITIONAL>wish@wish-with(voldria_que) | L2 que=that-clause | S2 el=DEFINITE seu=her horari=schedule a=at l'~=DEFINITE hospital=hospital | V2 fos=be+PAST+SUBJUNCTIVE | C2 més=more flexible=flexible .
      clauses: 2=O
      also:
        - S V L2 V2 C2 S2
        - la Sara voldria que el seu horari fos més flexible a l'hospital.
        - la Sara voldria que a l'hospital el seu horari fos més flexible.
      not: fos > és / seria / era @subjunctive-for-unreal
    making-wishes.4:
      say: E ens=we | V agradaria=like+CONDITIONAL>wish@wish-with(ens_agradaria_que) | L2 que=that-clause | V2 poguessis=can+you+PAST+SUBJUNCTIVE | V2b veure=see | O2 aquest=this arc_de_Sant_Martí=rainbow | M2 amb=with nosaltres=we .
      clauses: 2=S
      also: E V L2 V2 V2b M2 O2
    making-wishes.5:
      say: T de_vegades=sometimes>ever | E li=you+POLITE | V agradaria=like+CONDITIONAL>wish@wish-with(li_agradaria) | Vb viure=live | P en=in un=INDEFINITE barri=neighborhood>suburb tranquil=quiet dels_afores=suburban>suburb ?
      also:
        - E V Vb P , T / E V , T , Vb P
        - de vegades li agradaria viure en un barri dels afores tranquil?
        - de vegades li agradaria viure en un tranquil barri dels afores?
    story.1:
      say: C cansat=tired i=and moix=gloomy , | S en=DEFINITE Tom=tom | V pela=peel | O patates=potato | P a=in la=DEFINITE seva=his cuina=kitchen xafogosa=hot:xafogós .
    story.2:
      say: X@particle-first(tant_de_bo) tant_de_bo=wish:tant_de_bo>i+wish | V tingués=have+i+PAST+SUBJUNCTIVE | O un=INDEFINITE iot=yacht | M en_lloc_d'~=instead-of un=INDEFINITE restaurant=restaurant .
    story.3:
      say: L2 si=if | V2 tinguessis=have+you+PAST+SUBJUNCTIVE | O2 un=INDEFINITE iot=yacht , | O què=what | V@verb-after-focus faries=do+you+CONDITIONAL | T tot=all el=DEFINITE dia=day ?
    story.4:
      say: V navegaria=sail+i+CONDITIONAL | P fins_a=until>to una=INDEFINITE illa=island | L2 i=and | V2 cuinaria=cook+i+CONDITIONAL | O2 un=INDEFINITE guisat=stew de=of peix=fish | R2 per_als=for+DEFINITE vilatans=villager .
      clauses: 2=main
    story.5:
      say: X felicitats=congratulations , | V acabes=finish+you>just+you | Vb d'~=LINKER obrir=open | O un=INDEFINITE altre=other restaurant=restaurant !
  questions:
    - Què fa en Tom mentre somia? | Pela patates. | Renta plats. | Fa pa.
    - Què faria en Tom a l'illa? | Cuinaria per a la gent. | Dormiria a la platja. | Es faria una casa.

regrets:
  title: Penediments
  patterns:
    unreal-past:
      name: Imaginar un passat diferent
      shape: si S hagués V+t , S hauria V+t
      notes: unreal-past-with(si_hagués) unreal-result-with(hauria)
      forms:
        - si hagués, haguessis, haguéssim, haguessin + sortit
        - hauria, hauries, hauríem, haurien + agafat
    past-mistakes:
      name: Dir què s'hauria d'haver fet
      shape: S hauria d'haver V+t O
      notes: should-have-with(hauria_d'haver) verb-form-after(haver,PARTICIPLE)
      forms:
        - hauria d'haver llegit = hauria hagut de llegir
  sentences:
    unreal-past.1:
      say: L2 si=if | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+i@unreal-past-with(si_hagués) sortit=leave | T2 més=more d'hora=early , | V hauria=PERFECT+CONDITIONAL+i agafat=catch-transport | O el=DEFINITE tren=train .
      also: V O L2 V2 T2
      not: hagués > hauria / hagi / he @unreal-past-with(si_hagués)
    unreal-past.2:
      say: L2 si=if | V2 haguessis=PAST_PERFECT+SUBJUNCTIVE+you@unreal-past-with(si_haguessis) seguit=follow | O2 la=DEFINITE recepta=recipe , | S les=DEFINITE creps=pancake | V no=not s'~=REFLEXIVE haurien=PERFECT+CONDITIONAL cremat=burn-intransitive .
      also: (S V) L2 V2 O2 / L2 V2 O2 , V S
      not: haguessis > hauries / hagis / has @unreal-past-with(si_haguessis)
    unreal-past.3:
      say: V hauríem=PERFECT+CONDITIONAL+we@unreal-result-with(hauríem) arribat=arrive | T més=more aviat=soon | L2 si=if | V2 haguéssim=PAST_PERFECT+SUBJUNCTIVE+we@unreal-past-with(si_haguéssim) triat=choose | O2 una=INDEFINITE altra=other ruta=route .
      also: L2 V2 O2 , V T
    unreal-past.4:
      say: L2 si=if | V2 no=not hagués=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(si_hagués) vingut=come | S2 l'~=DEFINITE helicòpter=helicopter , | S els=DEFINITE mariners=sailor | V s'~=REFLEXIVE haurien=PERFECT+CONDITIONAL ofegat=drown .
      also:
        - L2 S2 V2 , S V / S V L2 (V2 S2)
        - S , L2 (S2 V2) , V
      not: haurien > hagin / han @unreal-result-with(haurien) / hauria @verb-agrees
    unreal-past.5:
      say: V hauria=PERFECT+CONDITIONAL+she dimitit=resign | L2 si=if | S2 l'~=DEFINITE empresa=company>employer | R2 li=she | V2 hagués=PAST_PERFECT+SUBJUNCTIVE@unreal-past-with(si_hagués) pagat=pay | M2 més=more ?
      also: L2 S2 R2 V2 M2 , V
    past-mistakes.1:
      say: V hauria=should+i@should-have-with(hauria_d'haver) d'~=should+PART | Vb haver=PERFECT llegit=read | O el=DEFINITE contracte=contract | M amb=with més=more atenció=attention>carefully .
      also: V Vb M O
      not: d'~ haver llegit > haver llegit @word-needed(de) / d'~ he llegit @one-verb-changes / d'~ haver llegint @verb-form-after(haver,PARTICIPLE)
    past-mistakes.2:
      say: V hauria=should+you+POLITE@should-have-with(hauria_d'haver) d'~=should+PART | Vb haver=PERFECT consultat=consult | O un=INDEFINITE metge=doctor | L2 abans_de=before | V2 prendre=take-medicine+INFINITIVE | O2 aquest=this medicament=medication .
      also: L2 V2 O2 , V Vb O
    past-mistakes.3:
      say: V no=not hauríem=should+we@should-have-with(hauríem_d'haver) d'~=should+PART | Vb haver=PERFECT gastat=spend | O tots=all els=DEFINITE [ nostres=our ] estalvis=savings | M en=in>on mobles=furniture .
      also: V Vb M O
      not: haver gastat > hem gastat @one-verb-changes / haver gastant @verb-form-after(haver,PARTICIPLE) / estar gastat @should-have-with(hauríem_d'haver)
    past-mistakes.4:
      say: S el=DEFINITE fabricant=manufacturer | V hauria=should@should-have-with(hauria_d'haver) d'~=should+PART | Vb haver=PERFECT advertit=warn | O els=DEFINITE clients=customer | M sobre=about els=DEFINITE cables=cable defectuosos=faulty .
      not: hauria d'~ haver > hauria haver @word-needed(de) / haurien d'~ haver @verb-agrees / hauria que haver @should-have-with(hauria_d'haver)
    past-mistakes.5:
      say: V hauria=should+i@should-have-with(hauria_d'haver) d'~=should+PART | Vb haver=PERFECT respost=respond | O a=to les=DEFINITE seves=her crítiques=criticism | M amb=with més=more calma=calmly ?
      also: V Vb M O
    story.1:
      say: S el=DEFINITE senyor_Silva=mr-silva | V torna=return | P d'~=from un=INDEFINITE llarg=long viatge=trip | L2 i=and | V2 troba=find | O2 el=DEFINITE jardí=garden | C2 ple=full de=of males_herbes=weed .
      clauses: 2=main
    story.2:
      say: X em_sap_greu=sorry , | V no=not hauria=should+i d'~=should+PART | Vb haver=PERFECT descuidat=neglect | O el=DEFINITE seu=your+POLITE jardí=garden .
    story.3:
      say: T llavors=then | V descobreixen=discover+they | O una=INDEFINITE carbassa=pumpkin enorme=enormous | P darrere=behind la=DEFINITE bardissa=hedge .
    story.4:
      say: L2 si=if | S2 jo=i | V2 hagués=PAST_PERFECT+SUBJUNCTIVE estat=be | P2 aquí=here , | V hauria=PERFECT+CONDITIONAL+i arrencat=remove:arrencar | O aquesta=this planta=plant | M juntament=together:juntament amb=with les=DEFINITE males_herbes=weed .
    story.5:
      say: S la=DEFINITE carbassa=pumpkin | V guanya=win | O un=INDEFINITE premi=prize , | L2 i=and | T2 ara=now | S2 l'~=DEFINITE Omar=omar | V2 es=self proclama=call-name:proclamar | C2 jardiner=gardener | M2@manner-after-verb amb_orgull=proudly .
      clauses: 2=main
  questions:
    - On creix la carbassa? | Darrere la bardissa. | Al costat de la reixa. | Sota un banc.
    - Per què va sobreviure la carbassera? | L'Omar va descuidar el jardí. | L'Omar la regava cada dia. | El senyor Silva la va tapar.

getting-things-done:
  title: Fer fer les coses
  patterns:
    having-things-done:
      name: Encarregar una feina
      shape: S fa Vb O
      notes: have-done-with(fer) verb-form-after(fer,INFINITIVE)
      forms:
        - vaig arreglar → vaig fer arreglar
        - pintarem → farem pintar
    making-and-letting:
      name: Fer o deixar que algú actuï
      shape:
        - S R fa Vb O
        - S R deixa Vb O
        - S deixa que S V
      notes: causative-with(fer) permission-with(deixar) verb-form-after(deixar_que,SUBJUNCTIVE)
  sentences:
    having-things-done.1:
      say: V vaig=PAST+i fer=CAUSATIVE@have-done-with(fer) | Vb arreglar=repair | O el=DEFINITE portàtil=laptop | P en=at una=INDEFINITE botiga=store a_prop=near del=of+DEFINITE mercat=market .
      also: P V Vb O / V Vb P O
      not: fer arreglar > fer arreglat @verb-form-after(fer,INFINITIVE) / fer a arreglar @word-not-needed(a) / tenir arreglar @have-done-with(fer)
    having-things-done.2:
      say: T la=DEFINITE setmana=week que_ve=next:que_ve | V farem=CAUSATIVE+we+FUTURE@have-done-with(fer) | Vb pintar=paint | O el=DEFINITE sostre=ceiling de=of la=DEFINITE cuina=kitchen .
      also: V Vb (O T)
      not: pintar > pintat / pintem @verb-form-after(fer,INFINITIVE) / a pintar @word-not-needed(a)
    having-things-done.3:
      say: P on=where | V puc=can+i | Vb fer=CAUSATIVE@have-done-with(fer) traduir=translate | O el=DEFINITE [ meu=my ] diploma=diploma | M a=to>into l'~=DEFINITE anglès=english ?
      also: P V Vb M O
    having-things-done.4:
      say: V hauria=should+you+POLITE de=should+PART | Vb fer=CAUSATIVE@have-done-with(fer) netejar=clean-verb | O la=DEFINITE xemeneia=chimney | T abans_de=before l'~=DEFINITE hivern=winter .
      also: T V Vb O / V Vb T O
    having-things-done.5:
      say: S la=DEFINITE senyora_Novak=ms-novak | V va=PAST fer=CAUSATIVE@have-done-with(fer) | Vb imprimir=print | O fullets=brochure nous=new | M per_al=for+DEFINITE congrés=conference .
      also:
        - M , S V Vb O
        - la senyora Novak va fer imprimir nous fullets per al congrés.
        - S V Vb M O
        - per al congrés, la senyora Novak va fer imprimir nous fullets.
      not: fer imprimir > fer impresos @verb-form-after(fer,INFINITIVE) / imprimir fer @word-before-word(fer,imprimir) / tenir imprimir @have-done-with(fer)
    making-and-letting.1:
      say: S el=DEFINITE client=client | R ens=we | V va=PAST fer=CAUSATIVE@causative-with(fer) | Vb canviar=change | O el=DEFINITE disseny=design | T tres=three vegades=time-occasion .
      also: S R V Vb T O
      not: fer canviar > fer a canviar @word-not-needed(a) / fer canviem / fer canviat @verb-form-after(fer,INFINITIVE)
    making-and-letting.2:
      say: S la=DEFINITE propietària=landlady | R em=i | V deixa=let@permission-with(deixar) | Vb guardar=keep-store | O la=DEFINITE bicicleta=bicycle | P al=in+DEFINITE soterrani=cellar .
      also: S R V Vb P O
      not: guardar > a guardar @word-not-needed(a) / guardo / guardant @verb-form-after(deixar,INFINITIVE)
    making-and-letting.3:
      say: S aquesta=this melodia=melody | T sempre=always | O em=i | V fa=CAUSATIVE@causative-with(fer) | Vb pensar=think | Ob en=in>about la=DEFINITE meva=my dona=wife .
      also:
        - S O V (T Vb) Ob
        - S O V Vb Ob T / T O V Vb Ob , S
    making-and-letting.4:
      say: X [ si_us_plau=please ] , | V no=not deixis=let+you+IMPERATIVE@permission-with(deixar) | L2 que=that-clause | S2 el=DEFINITE [ teu=your ] gos=dog | V2 mastegui=chew+SUBJUNCTIVE | O2 la=DEFINITE catifa=rug .
      clauses: 2=O
      also: V L2 S2 V2 O2 , X / V , X , L2 S2 V2 O2
      not: mastegui > mastega / mastegarà / mastegant @verb-form-after(deixar_que,SUBJUNCTIVE)
    making-and-letting.5:
      say: T ahir=yesterday | S la=DEFINITE Sara=sara i=and l'~=DEFINITE Omar=omar | V van=PAST deixar=let@permission-with(deixar) | L2 que=that-clause | S2 la=DEFINITE [ seva=their ] filla=daughter | V2 decorés=decorate+PAST+SUBJUNCTIVE | O2 el=DEFINITE pastís=cake .
      clauses: 2=O
      also:
        - S (T V) L2 S2 V2 O2 / S V L2 S2 V2 O2 T
        - ahir l'Omar i la Sara van deixar que la seva filla decorés el pastís.
        - l'Omar i la Sara van deixar que la seva filla decorés el pastís ahir.
        - l'Omar i la Sara ahir van deixar que la seva filla decorés el pastís.
    story.1:
      say: S l'~=DEFINITE Omar=omar | V fa=CAUSATIVE | Vb netejar=clean-verb | O el=DEFINITE seu=his únic=only-adj vestit=suit | M per_al=for+DEFINITE concert=concert de=of l'~=DEFINITE escola=school .
    story.2:
      say: L2 abans_de=before | V2 sortir=leave+INFINITIVE , | V deixa=let+he | L3 que=that-clause | S3 la=DEFINITE filla=daughter | V3 mengi=eat+SUBJUNCTIVE | O3 cireres=cherry | P3 a=at>on la=DEFINITE seva=his falda=lap .
      clauses: 3=O
    story.3:
      say: R li=he>his | V@verb-before-new-subject apareix=appear | S una=INDEFINITE taca=stain vermella=red | P a=at>on la=DEFINITE jaqueta=jacket , | L2 i=and | S2 la=DEFINITE Sara=sara | O2 el=he | V2 fa=CAUSATIVE | V2b estar=be:estar>stand | C2 quiet=still-motionless .
      clauses: 2=main
    story.4:
      say: M amb_calma=calmly , | S ella=she | V subjecta=pin-verb | O una=INDEFINITE tulipa=tulip | P damunt_de=over la=DEFINITE taca=stain | Mb amb_una_agulla=pin-verb+PART .
    story.5:
      say: P al=at+DEFINITE concert=concert , | S els=DEFINITE seus=his companys=colleague | V diuen=say | L2 que=that-clause | V2 no=not havia=PAST_PERFECT+he anat=go>look-seem | T2 mai=never | C2 tan=so-degree elegant=elegant .
      clauses: 2=O
  questions:
    - De què és la taca? | De cireres. | De sopa de tomàquet. | De pintura vermella.
    - Com resol el problema, la Sara? | Amaga la taca. | Renta la jaqueta. | Manlleva un vestit.

cause-and-effect:
  title: Causa i efecte
  patterns:
    degree-and-result:
      name: Dir fins on arriba un efecte
      shape:
        - S V tan C que S V
        - V tants … que S V
      notes: degree-result-with(tan_…_que) word-for-this-sense(tan,tant)
      forms:
        - tan salada
        - tant, tanta, tants, tantes → tanta seguretat, tants candidats
    growing-together:
      name: Dues coses que canvien alhora
      shape:
        - com més V , més V
        - com més C V S , més C V S
      notes: the-more-with(com_més,més) comparison-first
      forms:
        - com més…, més…
        - com menys…, menys…
  sentences:
    degree-and-result.1:
      say: S la=DEFINITE sopa=soup | V era=be+IMPERFECT | C tan=so-degree@degree-result-with(tan_…_que) salada=salty | L2 que=that-clause | S2 ningú=nobody | X2 [ no=not ] | O2 [ se=REFLEXIVE ] la=it | V2 podia=can+IMPERFECT | V2b menjar=eat .
      also: V C S L2 S2 X2 O2 V2 V2b
      not: tan > tant @word-for-this-sense(tan,tant) / molt / tanta @degree-result-with(tan_…_que)
    degree-and-result.2:
      say: S la=DEFINITE boira=fog | V era=be+IMPERFECT | C tan=so-degree@degree-result-with(tan_…_que) espessa=dense | L2 que=that-clause | V2 no=not podíem=can+we+IMPERFECT | V2b veure=see | O2 el=DEFINITE pont=bridge .
      also: V C S L2 V2 V2b O2
      not: tan espessa que > tan espessa com @fixed-pair(tan,que) / tant espessa que @word-for-this-sense(tan,tant) / molt espessa que @degree-result-with(tan_…_que)
    degree-and-result.3:
      say: V va=PAST+she parlar=speak | M amb=with tanta=so-degree+much@degree-result-with(tanta_…_que) seguretat=confidence:la_seguretat>confidently | L2 que=that-clause | S2 els=DEFINITE inversors=investor | V2 [ es=REFLEXIVE ] van=PAST creure=believe | O2 cada=every paraula=word .
    degree-and-result.4:
      say: V va=PAST ser=be | C un=INDEFINITE dia=day tan=so-degree>such@degree-result-with(tan_…_que) esgotador=exhausting | L2 que=that-clause | V2 em=REFLEXIVE vaig=PAST+i adormir=fall-asleep | T2 durant=during el=DEFINITE sopar=dinner .
      also: V C L2 T2 V2
    degree-and-result.5:
      say: V hi_havia=exist+IMPERFECT | O tants=so-degree+many@degree-result-with(tants_…_que) candidats=candidate | L2 que=that-clause | S2 les=DEFINITE entrevistes=job-interview:una_entrevista | V2 van=PAST durar=last-verb | T2 tota=all la=DEFINITE setmana=week .
      not: tants > tan @word-for-this-sense(tants,tan) / tantes @word-agrees-with(tants,candidats) / tan molts @degree-result-with(tants_…_que)
    growing-together.1:
      say: M2@comparison-first com=as@the-more-with(com_més,més) més=more | V2 practico=practice-verb+i , | M@comparison-first amb=with més=more seguretat=confidence:la_seguretat>confidently | V@verb-after-focus parlo=speak+i .
      also: V M M2 V2 / M2 V2 , V M
      not: com més > el més / que més @the-more-with(com_més,més) / com molt @fixed-pair(com_més,més)
    growing-together.2:
      say: C2@comparison-first com=as@the-more-with(com_més,més) més=more gran=big | V2 és=be | S2 el=DEFINITE préstec=loan , | C@comparison-first més=more alts=high | V@verb-after-focus són=be | S els=DEFINITE pagaments=payment mensuals=monthly .
      also:
        - S V C C2 V2 S2
        - C2 V2 S2 , S V C
        - C2 S2 , C S ~V2 ~V
        - C2 V2 S2 , C S ~V
      not: com més gran > com gran més @word-before-word(més,gran) / el més gran / tan més gran @the-more-with(com_més,més)
    growing-together.3:
      say: M2@comparison-first com=as@the-more-with(com_més,més) més=more | V2 es=REFLEXIVE fregui=rub+you+POLITE+SUBJUNCTIVE | O2 els=DEFINITE ulls=eye , | M@comparison-first més=more | E [ li=you+POLITE ] | V picaran=itch+they+FUTURE .
      also: E V M M2 V2 O2 / M2 V2 O2 , E V M
    growing-together.4:
      say: O2@comparison-first com=as@the-more-with(com_menys,menys) menys=less plàstic=plastic | V2@verb-after-focus fem_servir=use+we , | M@comparison-first menys=less | V perjudiquem=harm-verb+we | O el=DEFINITE medi_ambient=environment .
      also: V M O O2 V2 / O2 V2 , V M O
      not: com menys > el menys / que menys @the-more-with(com_menys,menys) / com poc @fixed-pair(com_menys,menys)
    growing-together.5:
      say: T2@comparison-first com=as@the-more-with(com_més,més) més=more>long-time+more | V2 durava=last-verb+IMPERFECT | S2 la=DEFINITE sequera=drought , | C@comparison-first més=more car=expensive | V@verb-after-focus es=REFLEXIVE tornava=become+IMPERFECT | S el=DEFINITE blat=wheat .
      also: S V C T2 V2 S2 / T2 V2 S2 , S V C
    story.1:
      say: S el=DEFINITE gat=cat del=of+DEFINITE senyor_Silva=mr-silva | V s'~=REFLEXIVE enfila=climb:enfilar-se | M tan=so-degree amunt=high-adv | P en=in un=INDEFINITE pi=pine-tree | L2 que=that-clause | S2 ningú=nobody | X2 no=not | P2@pronoun-before-verb hi=there:hi>it | V2 pot=can | V2b arribar=reach .
    story.2:
      say: M2@comparison-first com=as més=more fort=loudly | V2 criden=shout | S2 els=DEFINITE veïns=neighbor , | P@comparison-first més=more enllà=far:enllà | V@verb-after-focus s'~=REFLEXIVE arrossega=crawl+it | Pb per=along:per la=DEFINITE branca=branch .
    story.3:
      say: S en=DEFINITE Leo=leo | V puja=climb | P a=to l'~=DEFINITE arbre=tree , | L2 però=but | V2 agafa=take>become | O2 tanta=so-degree+much por=fear>scared | L3 que=that-clause | V3 no=not es=REFLEXIVE pot=can+he | V3b moure=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S el=DEFINITE gat=cat | V badalla=yawn , | R2 li=he | V2 passa=pass+it>step-verb | P2 per_sobre=over:per_sobre | L3 i=and | V3 baixa=descend | M3 a=to>for sopar=dine>dinner .
      clauses: 2=main 3=main
    story.5:
      say: S el=DEFINITE senyor_Silva=mr-silva | V porta=bring | O una=INDEFINITE escala=ladder:una_escala | L2 i=and | V2 promet=promise | L3 que=that-clause | X3 no=not | O3 ho=it | V3 dirà=tell+he+FUTURE | R3 a=to cap=none>any periodista=journalist .
      clauses: 2=main 3=O2
  questions:
    - Per què en Leo deixa de moure's? | Té por. | S'ha fet mal. | Se li ha enganxat l'abric.
    - Qui necessita l'escala al final? | En Leo. | El gat. | El fill d'un veí.

in-what-order:
  title: En quin ordre
  patterns:
    earlier-past:
      name: Dir què havia passat abans
      shape: quan S va V , S ja havia V+t
      notes: earlier-past-with(havia) verb-form-after(havia,PARTICIPLE)
      forms:
        - havia, havies, havia, havíem, havíeu, havien + tancat
    time-limits:
      name: Dir quan comença o s'acaba una cosa
      shape:
        - S V tan bon punt V S
        - S V fins que S V
      notes: as-soon-as-with(tan_bon_punt) until-with(fins_que) subjunctive-for-future(fins_que)
      forms:
        - ahir → fins que va arribar
        - demà → fins que arribi
  sentences:
    earlier-past.1:
      say: L2 quan=when-link | V2 vaig=PAST+i arribar=reach | P2 a=to l'~=DEFINITE ambaixada=embassy , | T ja=already | V@earlier-past-with(havia) havia=PAST_PERFECT+it tancat=close .
      also:
        - T V L2 V2 P2
        - l'ambaixada ja havia tancat quan vaig arribar.
        - quan vaig arribar, l'ambaixada ja havia tancat.
        - L2 V2 P2 , V T
      not: havia tancat > ha tancat / hagués tancat @earlier-past-with(havia) / havia tancar @verb-form-after(havia,PARTICIPLE)
    earlier-past.2:
      say: S [ la=DEFINITE ] Mia=mia | V es=REFLEXIVE va=PAST adonar=realize | L2 que=that-clause | V2 havia=PAST_PERFECT+she@earlier-past-with(havia) entès_malament=misunderstand | O2 la=DEFINITE pregunta=question del=of+DEFINITE client=client .
      clauses: 2=O
    earlier-past.3:
      say: L2 quan=when-link | V2 va=PAST arribar=arrive | S2 el=DEFINITE lampista=plumber , | T ja=already | V havíem=PAST_PERFECT+we@earlier-past-with(havíem) arreglat=fix | O la=DEFINITE fuita=leak-noun .
      also: L2 (S2 V2) , (T V) O / (T V) O L2 (V2 S2)
      not: havíem > hem / haurem @earlier-past-with(havíem) / érem @auxiliary-forms-tense(haver,PAST_PERFECT)
    earlier-past.4:
      say: V havies=PAST_PERFECT+you@earlier-past-with(havies) fet_servir=use | T [ mai=ever:mai ] | O un=INDEFINITE microscopi=microscope | L2 abans_de=before | V2 començar=start+INFINITIVE | V2b a=to estudiar=study | O2 biologia=biology ?
      also:
        - L2 V2 V2b O2 , V (T O) / V O T L2 V2 V2b O2
        - havies mai fet servir un microscopi abans de començar a estudiar biologia?
        - abans de començar a estudiar biologia, havies mai fet servir un microscopi?
    earlier-past.5:
      say: S els=DEFINITE passatgers=passenger | V estaven=be:estar+IMPERFECT | C furiosos=furious | L2 perquè=because | S2 les=DEFINITE [ seves=their ] pertinences=belongings | V2 havien=PAST_PERFECT@earlier-past-with(havien) desaparegut=vanish .
      also: S V C L2 V2 S2
      not: havien desaparegut > havia desaparegut @verb-agrees / havien desaparegudes @word-never-changes(desaparegut) / havien desaparèixer @verb-form-after(havien,PARTICIPLE)
    time-limits.1:
      say: R et=you | V trucaré=call+i+FUTURE | L2 tan_bon_punt=as-soon-as@as-soon-as-with(tan_bon_punt) | V2 [ s'~=REFLEXIVE ] acabi=end-verb+SUBJUNCTIVE | S2 el=DEFINITE seminari=seminar .
      also: R V L2 S2 V2 / L2 (V2 S2) , R V
      not: acabi > acaba / acabar / acabaria @subjunctive-for-future(tan_bon_punt)
    time-limits.2:
      say: V remena=stir+IMPERATIVE | O la=DEFINITE barreja=mixture | M suaument=gently | L2 fins_que=until:fins_que@until-with(fins_que) | V2 quedi=become:quedar+it+SUBJUNCTIVE | C2 fina=smooth .
      also: V M O L2 V2 C2 / V M L2 O V2 C2 / M , V O L2 V2 C2
      not: fins_que quedi > fins_que queda / fins_que quedaria @subjunctive-for-future(fins_que) / fins quedi @until-with(fins_que)
    time-limits.3:
      say: L2 tan_bon_punt=as-soon-as@as-soon-as-with(tan_bon_punt) | V2 va=PAST aparèixer=appear | S2 la=DEFINITE directora_d'orquestra=conductor+FEMININE , | S el=DEFINITE públic=audience | V va=PAST començar=begin | Vb a=to aplaudir=clap .
      also: L2 S2 V2 , S V Vb / S V Vb L2 (V2 S2) / S , L2 V2 S2 , V Vb
    time-limits.4:
      say: V no=not podem=can+we | Vb començar=start | O el=DEFINITE projecte=project | L2 fins_que=until:fins_que@until-with(fins_que) | V2 [ no=not@empty-negative(fins_que) ] rebem=receive+we+SUBJUNCTIVE | O2 el=DEFINITE pagament=payment .
      also: L2 V2 O2 , V Vb O
    time-limits.5:
      say: S els=DEFINITE vianants=pedestrian | V van=PAST esperar=wait | M pacientment=patiently | L2 fins_que=until:fins_que@until-with(fins_que) | S2 el=DEFINITE semàfor=traffic-light | V2 es=REFLEXIVE va=PAST posar=become:posar-se | C2 verd=green .
      also: (M S) V L2 S2 V2 C2 / S V M L2 V2 C2 S2
      not: fins_que > fins / fins_a / fins_de @until-with(fins_que)
    story.1:
      say: S la=DEFINITE Nina=nina | V va=PAST treballar=work | O en=in>on la=DEFINITE tesi=thesis | L2 fins_que=until:fins_que , | T2 a=at l'~=DEFINITE alba=dawn , | S2 el=DEFINITE portàtil=laptop | V2 se=REFLEXIVE li=she va=PAST espatllar=break-down | M2 de_sobte=suddenly .
    story.2:
      say: V no=not havia=PAST_PERFECT+she fet=make | T mai=never | O cap=none còpia_de_seguretat=backup , | L2 i=and per_això=so | V2 va=PAST+she trucar=call | R2 a=to en=DEFINITE Tom=tom | M2 entre=among>in llàgrimes=tear .
      clauses: 2=main
    story.3:
      say: L2 tan_bon_punt=as-soon-as | V2 va=PAST+he sentir=hear | O2 la=DEFINITE notícia=news , | S ell=he | R li=she | V va=PAST portar=bring | O una=INDEFINITE còpia=copy impresa=print .
    story.4:
      say: S ella=she | V havia=PAST_PERFECT oblidat=forget | L2 que=that-clause | T2 diumenge=sunday | R2 li=he | V2 havia=PAST_PERFECT+she enviat=send | O2 un=INDEFINITE esborrany=draft .
      clauses: 2=O
    story.5:
      say: V no=not he=PERFECT+i entès=understand | O res=nothing , | L2 però=but | O2 l'~=it | V2 he=PERFECT+i anat=PROGRESSIVE ensenyant=show | M2 amb_orgull=proudly | R2 a=to tots=all>every els=DEFINITE clients=customer !
      clauses: 2=main
  questions:
    - Què havia oblidat la Nina? | Que en Tom tenia un esborrany. | La contrasenya. | La data de l'examen.
    - Què ha fet en Tom amb la tesi? | L'ha ensenyada als clients. | N'ha corregit els errors. | Hi ha escrit receptes.

making-a-case:
  title: Argumentar
  patterns:
    adding-a-point:
      name: Afegir un argument de més pes
      shape:
        - S no només V C , sinó també C
        - no només V O , sinó que també V O
      notes: not-only-with(no_només,sinó_també) word-for-this-sense(sinó,però)
    one-or-none:
      name: Una de dues, o cap
      shape:
        - V o bé … o bé …
        - no V ni … ni …
      notes: either-or-with(o_bé) neither-nor-with(ni) negative-concord(ni)
  sentences:
    adding-a-point.1:
      say: S aquest=this pis=apartment | X no=not | Xb només=only@not-only-with(no_només,sinó_també) | V és=be | C acollidor=cozy , | Cb sinó=but-rather>but [ també=also ] assequible=affordable .
      also: S X V Xb C , Cb / S V X Xb C , Cb
      not: sinó > però @word-for-this-sense(sinó,però) / si_no @word-for-this-sense(sinó,si_no) / o @fixed-pair(no_només,sinó)
    adding-a-point.2:
      say: S l'~=DEFINITE energia=energy solar=solar | X no=not | Xb només=only@not-only-with(no_només,sinó_també) | V és=be | C més=more neta=clean , | Cb sinó=but-rather>but [ també=also ] més=more barata=cheap | M que=than el=DEFINITE carbó=coal .
      also: S (X Xb V / X V Xb / V X Xb) (C , Cb M / C M , Cb)
    adding-a-point.3:
      say: X no=not només=only@not-only-with(no_només,sinó_que_també) | V va=PAST+you+POLITE identificar=identify | O el=DEFINITE problema=problem , | L2 sinó=but-rather>but que=LINKER | X2 [ també=also ] | V2 va=PAST+you trobar=find | O2 una=INDEFINITE solució=solution .
      clauses: 2=main
      also: X V O , L2 V2 X2 O2
      not: sinó que > però que @word-for-this-sense(sinó,però) / sinó @word-needed(que) / si_no que @word-for-this-sense(sinó,si_no)
    adding-a-point.4:
      say: S les=DEFINITE vacunes=vaccine | X no=not | Xb només=only@not-only-with(no_només,sinó_també) | V protegeixen=protect | O els=DEFINITE nostres=our fills=child:el_fill , | Ob sinó=but-rather>but [ també=also ] tota=all>whole la=DEFINITE comunitat=community .
      also: S (X V Xb / V X Xb) O , Ob
      not: sinó també > però també @word-for-this-sense(sinó,però) / sinó tampoc @not-only-with(no_només,sinó_també) / si_no també @word-for-this-sense(sinó,si_no)
    adding-a-point.5:
      say: X no=not | Xb només=only@not-only-with(no_només,sinó_també) | V és=be+she | C la=DEFINITE meva=my companya=colleague [ de=of feina=work-noun ] , | Cb sinó=but-rather>but [ també=also ] la=DEFINITE meva=my millor=good+SUPERLATIVE>close-adj amiga=friend .
      also:
        - (X V Xb / V X Xb) C , Cb
        - no només és companya meva de feina, sinó també la meva millor amiga.
    one-or-none.1:
      say: V podem=can+we | L [ o_bé=either ] | Vb ajornar=postpone | O el=DEFINITE congrés=conference | L2 o_bé=or:o_bé@either-or-with(o_bé) | V2 fer=do>hold-event | O2 ~-lo=it | M2 en_línia=online .
      clauses: 2=main
      also: L V Vb O L2 V2 O2 M2 / V L V2 O M2 L2 Vb O2
    one-or-none.2:
      say: V no=not tinc=have+i | O [ ni=neither ] temps=time ni=nor@neither-nor-with(ni) energia=energy | M per_a=for una=INDEFINITE discussió=argument-quarrel .
      also:
        - M V O
        - no tinc ni energia ni temps per a una discussió.
        - per a una discussió no tinc ni energia ni temps.
      not: no tinc ni temps ni > tinc ni temps ni @negative-concord(ni) / no tinc ni temps no / no tinc ni temps sinó @fixed-pair(ni,ni)
    one-or-none.3:
      say: V pot=can+you+POLITE | Vb presentar=submit | O la=DEFINITE sol·licitud=application | M [ o_bé=either ] en_línia=online o_bé=or:o_bé@either-or-with(o_bé) en_persona=in-person .
      also: pot presentar la sol·licitud o bé en persona o bé en línia.
      not: o_bé en_persona > ni en_persona / sinó en_persona / però en_persona @fixed-pair(o_bé,o_bé)
    one-or-none.4:
      say: S ni=neither@neither-nor-with(ni) el=DEFINITE venedor=seller ni=nor el=DEFINITE fabricant=manufacturer | X no=not | V van=PAST contestar=answer | O la=DEFINITE meva=my queixa=complaint .
      also:
        - ni el fabricant ni el venedor no van contestar la meva queixa.
        - S V O ~X
        - X V (O S)
        - ni el fabricant ni el venedor van contestar la meva queixa.
      not: venedor ni > venedor o / venedor no / venedor sinó @fixed-pair(ni,ni)
    one-or-none.5:
      say: L o_bé=either@either-or-with(o_bé) | S aquest=this termòmetre=thermometer | V és=be | C defectuós=faulty | L2 o_bé=or:o_bé | V2 tens=have+you | O2 molta=much>high febre=fever .
      clauses: 2=main
      also:
        - L V2 O2 L2 S V C
        - S V C L2 V2 O2 ~L
    story.1:
      say: S les=DEFINITE noves=new postres=dessert d'~=of en=DEFINITE Tom=tom | X no=not només=only | V porten=carry>contain | O préssecs=peach , | Ob sinó=but-rather>but també=also olives=olive .
    story.2:
      say: S ni=neither la=DEFINITE Mia=mia ni=nor en=DEFINITE Leo=leo | V no=not en=of+it poden=can | Vb menjar=eat | O més=more d'~=of>than una=one cullerada=spoonful .
    story.3:
      say: X francament=frankly , | L o_bé=either | V has=must+you de=must+PART | Vb canviar=change | O la=DEFINITE recepta=recipe | L2 o_bé=or:o_bé | V2 has=must+you de=must+PART | V2b trobar=find | O2 amics=friend més=more valents=brave .
      clauses: 2=main
    story.4:
      say: C una_mica=slightly ofès=offended , | S en=DEFINITE Tom=tom | V hi=to+it afegeix=add | O un_raig=a-little:un_raig>some de=of vinagre=vinegar | L2 i=and | V2 serveix=serve | O2 les=DEFINITE postres=dessert | C2 com_a=as amanida=salad .
      clauses: 2=main
    story.5:
      say: S els=DEFINITE seus=his amics=friend | V s'~=REFLEXIVE ho=it mengen=eat | O tot=everything | L2 i=and | O2 el=he | V2 proclamen=call-name:proclamar+they | C2 un=INDEFINITE geni=genius .
      clauses: 2=main
  questions:
    - Què afegeix en Tom al plat? | Vinagre. | Mel. | Nata.
    - Què els sembla l'amanida, a la Mia i a en Leo? | Els encanta. | Massa àcida. | Massa dolça.

adding-detail:
  title: Afegir detalls
  patterns:
    owner-or-place:
      name: Descriure pel posseïdor o pel lloc
      shape:
        - … S del qual V
        - … on V O
      notes: whose-with(del_qual) owner-after-thing where-clause-with(on)
      forms:
        - un autor → la novel·la del qual
        - una companya → la filla de la qual
        - els passatgers → els vols dels quals
    extra-information:
      name: Afegir informació de passada
      shape: S , que V … , V O
      notes: extra-information relative-after-noun word-never-changes(que)
  sentences:
    owner-or-place.1:
      say: V tinc=have+i | O una=INDEFINITE companya=colleague | S2 la=DEFINITE filla=daughter de_la_qual=whose-link@whose-with(de_la_qual) | V2 toca=play-music | O2 el=DEFINITE violoncel=cello .
      clauses: 2=in-O
      not: la filla de_la_qual > quina filla / la qual filla @whose-with(de_la_qual) / la filla del_qual @word-agrees-with(de_la_qual,companya)
    owner-or-place.2:
      say: S [ aquesta=this ] | V és=be | C la=DEFINITE caseta=cottage | P2 on=where-link@where-clause-with(on) | V2 vam=PAST+we passar=spend-time | O2 el=DEFINITE [ nostre=our ] primer=first estiu=summer | M2 junts=together .
      clauses: 2=in-C
      also: S V C P2 V2 M2 O2
    owner-or-place.3:
      say: S els=DEFINITE passatgers=passenger | S2 els=DEFINITE vols=flight dels_quals=whose-link@whose-with(dels_quals) | V2 es=PASSIVE van=PAST cancel·lar=cancel | V rebran=receive+FUTURE | O [ una=INDEFINITE ] indemnització=compensation .
      clauses: 2=in-S
      also: V O S S2 V2
      not: dels_quals > del_qual / de_les_quals @word-agrees-with(dels_quals,passatgers) / quins @whose-with(dels_quals)
    owner-or-place.4:
      say: V coneix=know:conèixer+you+POLITE | O algun=some lloc=place | P2 on=where-link@where-clause-with(on) | V2 [ pugui=can+i+SUBJUNCTIVE ] llogar=rent-verb | O2 un=INDEFINITE escúter=scooter ?
      clauses: 2=in-O
      not: on > quan / qual / en on @where-clause-with(on)
    owner-or-place.5:
      say: S [ en=DEFINITE ] Leo=leo | V va=PAST entrevistar=interview-verb | O un=INDEFINITE autor=author | S2 la=DEFINITE primera=first novel·la=novel del_qual=whose-link@whose-with(del_qual) | V2 va=PAST esdevenir=become:esdevenir | C2 un=INDEFINITE èxit_de_vendes=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S el=DEFINITE meu=my veí=neighbor , | S2 que=RELATIVE@extra-information | V2 és=be | C2 enginyer=engineer jubilat=retired , | R em=i>my | V va=PAST arreglar=repair | O el=DEFINITE telescopi=telescope .
      clauses: 2=in-S
      also:
        - S , C2 , R V O ~S2 ~V2
        - el veí, que és enginyer jubilat, va arreglar el meu telescopi.
        - el veí, que és enginyer jubilat, em va arreglar el telescopi.
        - S , S2 V2 C2 , V O ~R
      not: que > què @word-for-this-sense(que,què) / quin / qual @relative-with(que)
    extra-information.2:
      say: S el=DEFINITE vell=old molí=mill , | S2 que=RELATIVE@extra-information | V2 va=PAST estar=be:estar | C2 buit=empty | T2 durant=for-duration dècades=decade , | T ara=now | V és=be | C un=INDEFINITE museu=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2 C2 T2 / T2 V2 C2 / V2 T2 C2) , (T V) C
        - el molí vell, que va estar buit durant dècades, ara és un museu.
        - el molí vell, que va estar buit durant dècades, és ara un museu.
        - T S , S2 V2 C2 T2 , V C / S , S2 V2 C2 T2 , V C T
        - S , C2 T2 , (T V) C ~S2 ~V2
        - el molí vell, que durant dècades va estar buit, ara és un museu.
        - ara el molí vell, que va estar buit durant dècades, és un museu.
      not: que > qui @word-for-this-sense(que,qui) / què @word-for-this-sense(que,què) / quin @relative-with(que)
    extra-information.3:
      say: S la=DEFINITE senyora_Novak=ms-novak , | S2 que=RELATIVE@extra-information | T2 poques_vegades=seldom | V2 elogia=praise | O2 algú=anyone , | V va=PAST qualificar=call-name:qualificar | O el=DEFINITE meu=my esbós=sketch | C d'~=of obra_mestra=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2) O2 , V (O C)
    extra-information.4:
      say: S aquesta=this tela=fabric , | O2 que=RELATIVE@extra-information | V2 vaig=PAST+i comprar=buy | P2 a=in l'~=DEFINITE Índia=india , | V va=PAST ser=PASSIVE tenyida=dye | M a=at>by mà=hand .
      clauses: 2=in-S
      not: que > què @word-for-this-sense(que,què) / quina / qual @relative-with(que)
    extra-information.5:
      say: S [ en=DEFINITE ] Leo=leo | V torna=return | T sovint=often | P al=to+DEFINITE Caire=cairo , | P2 on=where-link@extra-information | T2 [ temps_enrere=once-formerly ] | V2 va=PAST+he estudiar=study | O2 periodisme=journalism .
      clauses: 2=in-P
      also: (S V T / S T V / T S V) P , P2 (T2 V2 O2 / V2 (O2 T2))
    story.1:
      say: S la=DEFINITE Mia=mia , | S2 que=RELATIVE | V2 adora=adore | O2 els=DEFINITE llibres=book vells=old , | V troba=find | O una=INDEFINITE fotografia=photo:la_fotografia | P dins_d'~=into>in un=one llibre=book>they del=of+DEFINITE mercat=market .
      clauses: 2=in-S
    story.2:
      say: P@pronoun-before-verb hi=in+it | V@verb-before-new-subject surt=appear:sortir>show | S una=INDEFINITE dona=woman jove=young | Pb al=at+DEFINITE porxo=porch de=of la=DEFINITE casa=house | P2 on=where-link | V2 viu=live | S2 el=DEFINITE senyor_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S la=DEFINITE Mia=mia | V porta=bring | O la=DEFINITE fotografia=photo:la_fotografia | R al=to+DEFINITE senyor_Silva=mr-silva , | S2 que=RELATIVE | O2 la=it | V2 contempla=gaze | M2 en=in silenci=silence .
      clauses: 2=in-R
    story.4:
      say: V és=be | C la=DEFINITE meva=my dona=wife , | O2 el=DEFINITE llibre=book preferit=favorite de_la_qual=whose-link | V2 vaig=PAST+i deixar=lend | R2 a=to algú=someone | T2 fa=ago quaranta=forty anys=year .
      clauses: 2=in-C
    story.5:
      say: T l'endemà=next+day al=in+DEFINITE matí=morning , | S ell=he | V troba=find | O aquell=that llibre=book | P al=at+DEFINITE porxo=porch , | M amb=with una=INDEFINITE nota=note de=from la=DEFINITE Mia=mia .
  questions:
    - Què havia passat amb el llibre? | El senyor Silva l'havia deixat a algú. | La seva dona l'havia venut. | Un lladre se l'havia endut.
    - Què troba el senyor Silva l'endemà al matí? | El llibre preferit de la seva dona. | Una altra fotografia. | Una carta antiga.

decisions:
  title: Decisions
  patterns:
    action-left-out:
      name: Substituir o ometre una acció
      shape:
        - en lloc de V O , S V
        - S V sense V O
      notes: instead-with(en_lloc_de) without-doing-with(sense) form-needed(INFINITIVE)
    preferring-an-action:
      name: Preferir una acció a una altra
      shape:
        - S prefereix Vb que no pas V
        - S s'estima més Vb que no pas V
      notes: preference-with(preferir) preference-with(estimar-se_més) than-with(que_no_pas)
      forms:
        - prefereixo = m'estimo més
  sentences:
    action-left-out.1:
      say: L2 en_lloc_de=instead-of@instead-with(en_lloc_de) | V2 comprar=buy+INFINITIVE | O2 un=INDEFINITE portàtil=laptop nou=new , | V vaig=PAST+i arreglar=repair | O el=DEFINITE vell=old .
      also:
        - V O L2 V2 O2
        - en lloc de comprar un nou portàtil, vaig arreglar el vell.
        - vaig arreglar el vell en lloc de comprar un nou portàtil.
      not: comprar > comprant / comprat / compro @verb-form-after(en_lloc_de,INFINITIVE)
    action-left-out.2:
      say: V va=PAST+he signar=sign | O el=DEFINITE contracte_de_lloguer=lease | L2 sense=without@without-doing-with(sense) | V2 consultar=consult+INFINITIVE | O2 cap=none advocat=lawyer .
      also: L2 V2 O2 , V O
      not: consultar > consultant @verb-form-after(sense,INFINITIVE) / de consultar @word-not-needed(de) / no consultar @single-negative(sense)
    action-left-out.3:
      say: V hauríem=should+we de=should+PART | Vb cooperar=cooperate | L2 en_lloc_de=instead-of@instead-with(en_lloc_de) | V2 culpar=blame+INFINITIVE | O2@pronoun-attached-after-verb ~-nos=each-other [ els_uns_als_altres=each-other ] .
      also: L2 V2 O2 , V Vb
    action-left-out.4:
      say: V pots=can+you | Vb entendre=understand | O aquesta=this pel·lícula=movie | L2 sense=without@without-doing-with(sense) | V2 llegir=read+INFINITIVE | O2 els=DEFINITE subtítols=subtitle ?
      also: L2 V2 O2 , V Vb O
      not: llegir > llegint / llegeixes / llegit @verb-form-after(sense,INFINITIVE)
    action-left-out.5:
      say: L2 en_lloc_de=instead-of@instead-with(en_lloc_de) | V2 vendre=sell+INFINITIVE | O2 el=DEFINITE piano=piano , | O el/~'l=it | V van=PAST+they donar=donate | R a=to una=INDEFINITE escola=school .
      also: van donar el piano a una escola en lloc de vendre'l.
    preferring-an-action.1:
      say: V prefereixo=prefer+i@preference-with(preferir) | Vb caminar=walk | L2 que=than [ no_pas=not@than-with(que_no_pas) ] | V2 agafar=take-transport+INFINITIVE | O2 un=INDEFINITE autobús=bus ple_de_gent=crowded .
      not: caminar > caminant / camino @verb-form-after(preferir,INFINITIVE) / a caminar @word-not-needed(a)
      also: prefereixo caminar a agafar un autobús ple de gent.
    preferring-an-action.2:
      say: V t'~=REFLEXIVE estimes_més=prefer:estimar-se_més+you@preference-with(estimar-se_més) | Vb picar=chop | O les=DEFINITE cebes=onion | L2 o=or | V2 pelar=peel | O2 les=DEFINITE patates=potato ?
      clauses: 2=main
      also: V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S molts=many empleats=employee | V prefereixen=prefer@preference-with(preferir) | Vb treballar=work | P a=at casa=home | L2 que=than [ no_pas=not ] | V2 desplaçar-se_a_la_feina=commute+INFINITIVE | T2 cada=every dia=day .
      not: treballar > treballant / treballen / treballat @verb-form-after(preferir,INFINITIVE)
    preferring-an-action.4:
      say: V ens=REFLEXIVE estimem_més=prefer:estimar-se_més+we@preference-with(estimar-se_més) | Vb perdre=lose | O diners=money | L2 que=than [ no_pas=not ] | V2 enganyar=deceive+INFINITIVE | O2 els=DEFINITE [ nostres=our ] clients=client .
      not: que no_pas enganyar > com enganyar / d'~ enganyar @than-with(que) / que no_pas enganyem @form-needed(INFINITIVE)
    preferring-an-action.5:
      say: S [ la=DEFINITE ] Sara=sara | V prefereix=prefer@preference-with(preferir) | Vb resoldre=solve | O [ els=DEFINITE ] problemes=problem | L2 que=than [ no_pas=not ] | V2 queixar=complain+INFINITIVE ~-se=REFLEXIVE | O2 ~'n=about+they .
    story.1:
      say: S un=INDEFINITE prestigiós=prestigious hospital=hospital del=of+DEFINITE Canadà=canada | V ofereix=offer | R a=to la=DEFINITE Sara=sara | O una=INDEFINITE feina=job ben_pagada=well-paid | C com_a=as directora=director .
    story.2:
      say: L2 en_lloc_de=instead-of | V2 celebrar=celebrate+INFINITIVE ~-ho=it , | V escombra=sweep+she | O la=DEFINITE terrassa=terrace | L3 sense=without | V3 dir=say+INFINITIVE | O3 ni=nor>even una=one paraula=word .
    story.3:
      say: X francament=frankly , | V prefereixo=prefer+i | Vb tractar=treat-medically | O pacients=patient | L2 que=than no_pas=not | V2 seure=sit+INFINITIVE | T2 tot=all el=DEFINITE dia=day | P2 en=in reunions=meeting .
    story.4:
      say: L doncs=then:doncs | V quedem=stay+we+IMPERATIVE ~-nos=REFLEXIVE | P a=in la=DEFINITE ciutat=town | P2 on=where-link | V2 ets=be+you | C2 feliç=happy:feliç .
      clauses: 2=in-P
    story.5:
      say: S la=DEFINITE Sara=sara | V se=REFLEXIVE sent=feel>be | C alleujada=relieved , | L2 i=and | S2 l'~=DEFINITE Omar=omar | V2 confessa=confess | L3 que=that-clause , | X3@comment-first de_tota_manera=anyway , | V3 ha=PERFECT+he perdut=lose | O3 els=DEFINITE passaports=passport .
      clauses: 2=main 3=O2
  questions:
    - Per què la Sara no vol la feina? | Prefereix tractar pacients. | El sou és baix. | Al Canadà fa massa fred.
    - Què confessa l'Omar? | Que ha perdut els passaports. | Que ha comprat els bitllets. | Que té por de volar.

in-a-meeting:
  title: En una reunió
  patterns:
    said-or-believed:
      name: El que es diu o es creu
      shape: es diu que S V
      notes: hearsay-with(es_diu_que) that-clause-with(que)
      forms:
        - diuen que, es diu que
        - es creu que, es calcula que, s'espera que
    recommending-and-insisting:
      name: Recomanar i insistir
      shape: S V que S V
      notes: demand-takes-form(SUBJUNCTIVE) word-needed(que)
      forms:
        - recomano → que faci
        - van exigir → que apugés
  sentences:
    said-or-believed.1:
      say: V es=IMPERSONAL diu=say@hearsay-with(es_diu_que) | L2 que=that-clause | S2 la=DEFINITE nova=new directora=director+FEMININE | V2 és=be | C2 molt=very exigent=demanding .
      clauses: 2=S
      also:
        - S2 V L2 V2 C2
        - es diu que la directora nova és molt exigent.
        - V L2 V2 C2 , S2
      not: es diu que > es diu @word-needed(que) / és dit que @hearsay-with(es_diu_que) / es diu de que @word-not-needed(de)
    said-or-believed.2:
      say: V s'~=IMPERSONAL espera=expect@hearsay-with(s'espera_que) | L2 que=that-clause | S2 els=DEFINITE nostres=our beneficis=profit | V2 augmentin=rise+SUBJUNCTIVE | M2 considerablement=significantly | T2 l'~=DEFINITE any=year que_ve=next:que_ve .
      clauses: 2=S
      also:
        - V L2 (T2 S2) V2 M2 / T2 V L2 S2 V2 M2 / V L2 T2 V2 M2 S2
        - V L2 S2 V2 T2 M2 / S2 V L2 V2 M2 T2
    said-or-believed.3:
      say: V es=IMPERSONAL creu=believe@hearsay-with(es_creu_que) | L2 que=that-clause | S2 un=INDEFINITE cable=cable defectuós=faulty | V2 va=PAST causar=cause | O2 l'~=DEFINITE incendi=fire-blaze .
      clauses: 2=S
      not: es creu que > es creu @word-needed(que) / és creu que @word-for-this-sense(es,és) / es cregut que @hearsay-with(es_creu_que)
    said-or-believed.4:
      say: V s'~=IMPERSONAL informa=report-verb@hearsay-with(s'informa_que) | L2 que=that-clause | S2 les=DEFINITE dues=two corporacions=corporation | V2 planegen=plan-verb:planejar | O2 una=INDEFINITE fusió=merger .
      clauses: 2=O
    said-or-believed.5:
      say: V es=IMPERSONAL calcula=estimate@hearsay-with(es_calcula_que) | L2 que=that-clause | S2 el=DEFINITE projecte=project | V2 durarà=last-verb+FUTURE>take-time | T2 una=INDEFINITE dècada=decade .
      clauses: 2=S
      also:
        - S2 V L2 V2 T2
        - calculen que el projecte durarà una dècada.
      not: calcula que > calcula @word-needed(que) / calculen que @form-needed(SINGULAR) / calcula de que @word-not-needed(de)
    recommending-and-insisting.1:
      say: R [ li=you+POLITE ] | V recomano=recommend+i | L2 que=that-clause | V2 faci=make+you+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 una=INDEFINITE còpia_de_seguretat=backup de=of les=DEFINITE [ seves=your+POLITE ] dades=data .
      clauses: 2=O
      not: faci > fa / farà @demand-takes-form(SUBJUNCTIVE) / facis @form-matches-listener
    recommending-and-insisting.2:
      say: S la=DEFINITE senyora_Novak=ms-novak | V insisteix=insist | L2 que=that-clause | S2 tots=all>every els=DEFINITE empleats=employee | V2 siguin=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 puntuals=punctual .
      clauses: 2=O
      also: la senyora Novak insisteix que els empleats siguin tots puntuals.
    recommending-and-insisting.3:
      say: V suggereixo=suggest+i | L2 que=that-clause | V2 ajornem=postpone+we+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 la=DEFINITE campanya=campaign de=of publicitat=advertising | T2 fins_a=until la=DEFINITE primavera=spring .
      clauses: 2=O
      also: V L2 V2 T2 O2
    recommending-and-insisting.4:
      say: S els=DEFINITE treballadors=worker | V van=PAST exigir=demand | L2 que=that-clause | S2 l'~=DEFINITE empresa=company | R2 [ els=they>their ] | V2 apugés=raise:apujar+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 el=DEFINITE sou=wage .
      clauses: 2=O
      not: apugés > apujava / apujaria / apuja @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: R [ em=i ] | V recomana=recommend+you+POLITE | L2 que=that-clause | V2 busqui=look-for+i+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 un=INDEFINITE altre=other proveïdor=supplier ?
      clauses: 2=O
      not: busqui > busco / buscaré / buscaria @demand-takes-form(SUBJUNCTIVE)
    story.1:
      say: V diuen=say+IMPERSONAL | L2 que=that-clause | S2 el=DEFINITE nou=new client=client , un=INDEFINITE banquer=banker ric=wealthy , | V2 odia=hate | V2b esperar=wait .
      clauses: 2=O
    story.2:
      say: V insisteixo=insist+i | L2 que=that-clause | T2 demà=tomorrow | V2 sigui=be+you+POLITE+SUBJUNCTIVE | P2 aquí=here | T2b a=at les=DEFINITE nou=nine en_punt=oclock>precisely+oclock .
      clauses: 2=O
    story.3:
      say: S la=DEFINITE Mia=mia | V arriba=arrive | T vint=twenty minuts=minute tard=late-adv | L2 i=and | V2 entra=enter , | M2 tota_nerviosa=nervously:tot_nerviós , | P2 en=in una=INDEFINITE sala_de_reunions=conference-room buida=empty .
      clauses: 2=main
    story.4:
      say: V hem=PERFECT+we perdut=lose | O el=DEFINITE client=client | M per_culpa=because-of:per_culpa_de meva=my>i ?
    story.5:
      say: V se=IMPERSONAL l'~=he espera=expect | T a=at les=DEFINITE deu=ten , | L2 però=but | V2 vaig=PAST+i dir=say | O2 les=DEFINITE nou=nine | L3 perquè=because | O3 la=you+POLITE | V3 conec=know:conèixer+i | M3 bé=well .
      clauses: 2=main 3=under-2
  questions:
    - Amb quant de retard arriba la Mia? | Vint minuts. | Cinc minuts. | Una hora.
    - Per què no hi és, el client? | La reunió comença més tard. | Ja se n'ha anat. | Ha perdut el tren.

two-sides:
  title: Dues cares
  patterns:
    contrasting-facts:
      name: Contraposar dos fets
      shape: S V , mentre que S V
      notes: whereas-with(mentre_que) parallel-halves
    despite-obstacles:
      name: El que es manté malgrat un obstacle
      shape:
        - malgrat … , S V
        - S V encara que S V
      notes: despite-with(malgrat) even-if-with(encara_que) verb-form-after(encara_que,SUBJUNCTIVE)
  sentences:
    contrasting-facts.1:
      say: S [ l'~=DEFINITE ] Omar=omar | V és=be | C optimista=optimist , | L2 mentre_que=whereas@whereas-with(mentre_que) | S2 la=DEFINITE seva=his dona=wife | V2 és=be | C2 pessimista=pessimist .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C
        - S2 V2 C2 , L2 S V C
      not: mentre_que > durant / durant_que / sinó @whereas-with(mentre_que)
    contrasting-facts.2:
      say: E@emphasis-first [ a=to mi=i ] | Eb m'~=i | V agrada=like | S l'~=DEFINITE arquitectura=architecture contemporània=contemporary , | L2 mentre_que=whereas@whereas-with(mentre_que) | S2 el=DEFINITE meu=my germà_gran=older-brother | V2 prefereix=prefer | O2 els=DEFINITE castells=castle medievals=medieval .
      also: L2 E Eb V S , S2 V2 O2 / L2 S2 V2 O2 , E Eb V S / S2 V2 O2 , L2 E Eb V S
    contrasting-facts.3:
      say: S la=DEFINITE població=population urbana=urban | V creix=grow , | L2 mentre_que=whereas@whereas-with(mentre_que) | S2 la=DEFINITE població=population rural=rural | V2 disminueix=shrink .
      also:
        - L2 S V , S2 V2 / V S , L2 V2 S2 / S2 V2 , L2 S V / L2 S2 V2 , S V
        - la població urbana creix, mentre que la rural disminueix.
        - mentre que la població urbana creix, la rural disminueix.
        - la població rural disminueix, mentre que la urbana creix.
        - mentre que la població rural disminueix, la urbana creix.
        - creix la població urbana, mentre que disminueix la rural.
      not: mentre_que > durant / sinó / en_canvi_de @whereas-with(mentre_que)
    contrasting-facts.4:
      say: S [ tu=you ] | V tens=have | O [ un=INDEFINITE ] sou=salary fix=fixed , | L2 mentre_que=whereas@whereas-with(mentre_que) | S2 els=DEFINITE meus=my ingressos=income | V2 canvien=change-intransitive | T2 cada=every mes=month .
      also: L2 S V O , S2 V2 T2 / L2 S2 V2 T2 , S V O / S2 V2 T2 , L2 S V O / S V O , L2 (T2 S2) V2
    contrasting-facts.5:
      say: S els=DEFINITE mussols=owl | V solen=HABITUAL>usually | Vb caçar=hunt | T de=at nit=night , | L2 mentre_que=whereas@whereas-with(mentre_que) | S2 les=DEFINITE àguiles=eagle | V2 cacen=hunt | T2 de=in dia=daytime .
      also:
        - L2 S V Vb T , S2 V2 T2 / L2 S2 V2 T2 , S V Vb T / S2 V2 T2 , L2 S V Vb T
        - S V Vb T , L2 S2 , T2 ~V2
        - T S V Vb , L2 S2 V2 T2
      not: mentre_que > durant_que / sinó_que / al_contrari_de @whereas-with(mentre_que)
    despite-obstacles.1:
      say: M malgrat=despite@despite-with(malgrat) la=DEFINITE pluja=rain intensa=heavy-intense , | V va=PAST+she acabar=finish | O la=DEFINITE seva=her primera=first marató=marathon .
      also:
        - V O M
        - malgrat la intensa pluja, va acabar la seva primera marató.
        - va acabar la seva primera marató malgrat la intensa pluja.
      not: malgrat > malgrat de @word-not-needed(de) / encara_que / tot_i_que @despite-with(malgrat)
    despite-obstacles.2:
      say: V continuaré=continue+i+FUTURE | Vb escrivint=write+GERUND | L2 encara_que=even-if@even-if-with(encara_que) | S2 ningú=nobody | X2 no=not | V2 publiqui=publish+SUBJUNCTIVE | O2 la=DEFINITE meva=my novel·la=novel .
      also:
        - L2 (S2 X2-V2) O2 , V Vb / V Vb L2 X2 V2 S2 O2
        - V Vb L2 S2 V2 O2 / L2 S2 V2 O2 , V Vb ~X2
      not: publiqui > publicar / publicaria / publicant @verb-form-after(encara_que,SUBJUNCTIVE)
    despite-obstacles.3:
      say: M malgrat=despite@despite-with(malgrat) la=DEFINITE [ seva=his ] modesta=modest-small pensió=pension , | T sempre=always | V ajuda=help+he | O els=DEFINITE veïns=neighbor | Mb generosament=generously .
      also:
        - M , (T V) (O Mb) / (T V) (O Mb) , M
        - malgrat la seva pensió modesta, sempre ajuda els veïns generosament.
        - malgrat la seva pensió modesta, sempre ajuda generosament els veïns.
        - sempre ajuda els veïns generosament, malgrat la seva pensió modesta.
        - sempre ajuda generosament els veïns, malgrat la seva pensió modesta.
    despite-obstacles.4:
      say: V heu=must+you-plural d'~=must+PART | Vb obeir=obey | O les=DEFINITE normes=rule | L2 encara_que=even-if@even-if-with(encara_que) | V2 semblin=seem+they+SUBJUNCTIVE | C2 absurdes=absurd .
      also:
        - L2 V2 C2 , V Vb O
        - L2 O V2 C2 , V Vb / V Vb L2 O V2 C2
    despite-obstacles.5:
      say: M malgrat=despite@despite-with(malgrat) diversos=several contratemps=setback , | T [ encara=still ] | V som=be+we | C optimistes=optimistic | Mb sobre=about el=DEFINITE resultat=outcome .
      also: (T V) C Mb , M / M , V T C Mb
      not: malgrat > malgrat de @word-not-needed(de) / malgrat que @word-not-needed(que) / tot_i_que @despite-with(malgrat)
    story.1:
      say: S la=DEFINITE Nina=nina | V vol=want | Vb mirar=watch | O les=DEFINITE estrelles=star , | L2 mentre_que=whereas | S2 en=DEFINITE Leo=leo | V2 es=REFLEXIVE vol=want | V2b quedar=stay | P2 al_costat_de=next-to la=DEFINITE llar_de_foc=fireplace .
    story.2:
      say: V pujaré=climb+i+FUTURE>go+up+i | P al=to+DEFINITE turó=hill | L2 encara_que=even-if | V2 hi=there:hi hagi=must+i+SUBJUNCTIVE d'~=must+PART | V2b anar=go | M2 sola=alone .
    story.3:
      say: M malgrat=despite el=DEFINITE vent=wind gelat=icy , | S en=DEFINITE Leo=leo | R li=she>her | V porta=carry | O el=DEFINITE telescopi=telescope | L2 i=and | V2 rondina=grumble | M2 sense_parar=constantly .
      clauses: 2=main
    story.4:
      say: P al=at+DEFINITE cim=top , | V mira=look+he | M pel=through:per+DEFINITE telescopi=telescope | L2 i=and | V2 es=REFLEXIVE queda_sense_alè=gasp | M2 de=of la=DEFINITE sorpresa=amazement .
      clauses: 2=main
    story.5:
      say: T dues=two hores=hour més_tard=later , | S la=DEFINITE Nina=nina | V es=REFLEXIVE mor_de_ganes=want:morir-se_de_ganes>desperately+want | Vb d'~=LINKER anar=go | P a=to casa=home , | L2 mentre_que=whereas | S2 en=DEFINITE Leo=leo | V2 es=REFLEXIVE nega=refuse | V2b a=to marxar=leave:marxar .
  questions:
    - Què fa en Leo durant la pujada? | Porta el telescopi. | Canta una cançó. | Fa fotos.
    - Qui vol anar a casa al final? | La Nina. | En Leo. | Tots dos.
