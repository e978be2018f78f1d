first-sentences:
  title: Primeres frases
  patterns:
    who-does-what:
      name: Qui fa què
      shape:
        - S V O
        - V O
      notes: object-after-verb verb-agrees subject-in-verb
      forms:
        - parlar → parlo, parles, parla, parlem, parleu, parlen
        - Mia, Tom, Omar → la Mia, en Tom, l'Omar
    who-someone-is:
      name: Dir qui és algú
      shape:
        - S V C
        - V C
      notes: be-for-identity(ser) no-article subject-in-verb
      forms:
        - ser → soc, ets, és, som, sou, són
  sentences:
    who-does-what.1:
      say: S [ la=DEFINITE@word-before-noun(la) ] Mia=mia | V beu=drink@verb-agrees | O te=tea .
      not: beu > bec / beus / beure @verb-agrees
    who-does-what.2:
      say: S [ jo=i@subject-in-verb ] | V parlo=speak+i@verb-agrees | O anglès=english .
      not: parlo > parla / parles / parlar @verb-agrees
    who-does-what.3:
      say: V necessitem=need+we@verb-agrees | O un=INDEFINITE@indefinite-new(un) taxi=taxi .
      notes: subject-in-verb
      not: un taxi > taxi un @word-before-noun(un) / una taxi @noun-gender(taxi,MASCULINE) / a un taxi @verb-takes-direct-object(necessitar)
    who-does-what.4:
      say: S [ l'~=DEFINITE@form-by-next-sound(l') ] Omar=omar | V compra=buy@verb-agrees | O pa=bread .
      not: compra > compro / compren / comprar @verb-agrees
    who-does-what.5:
      say: S els=DEFINITE nens=child+PLURAL | V mengen=eat@verb-agrees | O pomes=apple+PLURAL .
      not: mengen > menja / mengem / menjar @verb-agrees
    who-someone-is.1:
      say: S [ la=DEFINITE ] Sara=sara | V és=be@be-for-identity(ser) | C metgessa=doctor+FEMININE@no-article .
      not: és metgessa > està metgessa @word-for-this-sense(ser,estar) / metgessa @word-needed(és) / ets metgessa @verb-agrees
    who-someone-is.2:
      say: S [ jo=i@subject-in-verb ] | V soc=be+i@be-for-identity(ser) | C estudiant=student@no-article .
      not: soc > estic @word-for-this-sense(ser,estar) / és / ser @verb-agrees
    who-someone-is.3:
      say: S [ ell=he ] | V és=be@be-for-identity(ser) | C mestre=teacher@no-article .
      not: és > està @word-for-this-sense(ser,estar) / soc / són @verb-agrees
    who-someone-is.4:
      say: V som=be+we@be-for-identity(ser) | C veïns=neighbor+PLURAL@plural-form .
      notes: subject-in-verb
      not: som veïns > estem veïns @word-for-this-sense(ser,estar) / som veí @plural-form / soc veïns @verb-agrees
    who-someone-is.5:
      say: V ets=be+you@be-for-identity(ser) | C [ una=INDEFINITE+FEMININE ] artista=artist !
      notes: subject-in-verb
    story.1:
      say: S en=DEFINITE Tom=tom i=and la=DEFINITE Mia=mia | V són=be | C veïns=neighbor .
    story.2:
      say: S en=DEFINITE Tom=tom | V cuina=cook | O un=INDEFINITE peix=fish .
    story.3:
      say: S la=DEFINITE Mia=mia | V obre=open | O la=DEFINITE finestra=window .
    story.4:
      say: S un=INDEFINITE gat=cat | V roba=steal | O el=DEFINITE peix=fish !
    story.5:
      say: S en=DEFINITE Tom=tom i=and la=DEFINITE Mia=mia | V riuen=laugh .
    story.6:
      say: V mengen=eat+they | O pa=bread .
    story.7:
      say: T ara=now | V són=be+they | C amics=friend .
  questions:
    - Qui obre la finestra? | La Mia. | En Tom. | El gat.
    - Què mengen en Tom i la Mia? | Pa. | Peix. | Pomes.

daily-life:
  title: El dia a dia
  patterns:
    saying-when:
      name: Dir quan
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first time-marker(a)
      forms:
        - el matí → al matí
        - la nit → a la nit
        - nou → a les nou
        - diumenge → els diumenges
    saying-where:
      name: Dir on
      shape: S V P
      notes: place-after-verb place-marker(a)
      forms:
        - casa → a casa
        - un hospital → en un hospital
        - la taula → sobre la taula
        - el riu → a prop del riu
  sentences:
    saying-when.1:
      say: S [ la=DEFINITE ] Nina=nina | V corre=run | T al=in+DEFINITE@contraction(a,el) matí=morning .
      also: (S T) V
      not: al matí > a el matí @contraction(a,el) / en matí @time-marker(a) / matí al @word-before-noun(al)
    saying-when.2:
      say: T avui=today | V treballo=work+i@subject-in-verb .
      also: V T
      not: avui > a avui @word-not-needed(a) / en avui @word-not-needed(en) / l'~ avui @word-not-needed(l')
    saying-when.3:
      say: S el=DEFINITE banc=bank | V obre=open | T a=at@time-marker(a) les=DEFINITE nou=nine .
      also:
        - (S T) V / T V S
        - V T , S
      not: a les nou > en les nou @time-marker(a) / a nou @word-needed(les) / a la nou @article-agrees
    saying-when.4:
      say: T els=DEFINITE@time-marker(els) diumenges=sunday+PLURAL | V juguem=play+we | O a=at@verb-takes-preposition(jugar,a) futbol=soccer .
      also: V (O T)
    saying-when.5:
      say: S [ ell=he ] | V escriu=write | T a=at@time-marker(a) la=DEFINITE nit=night .
      also: (S T) V
      not: a la nit > al nit @noun-gender(nit,FEMININE) / en nit @time-marker(a) / a nit la @word-before-noun(la)
    saying-where.1:
      say: S [ la=DEFINITE ] Sara=sara | V treballa=work | P en=at@place-marker(en) un=INDEFINITE hospital=hospital .
      not: en un hospital > un hospital @word-needed(en) / un hospital en @word-before-noun(en) / en una hospital @noun-gender(hospital,MASCULINE)
    saying-where.2:
      say: V visc=live+i | P a_prop=near@place-marker(a_prop) del=of+DEFINITE@contraction(de,el) riu=river .
      not: del > de el @contraction(de,el) / al @fixed-expression(a_prop_de) / de @word-needed(el)
    saying-where.3:
      say: S les=DEFINITE claus=key | V són=be | P sobre=on@place-marker(sobre) la=DEFINITE taula=table .
      also: V P , S
      not: són sobre la taula > és sobre la taula @verb-agrees / són la taula sobre @word-before-noun(sobre) / són sobre el taula @noun-gender(taula,FEMININE)
    saying-where.4:
      say: S el=DEFINITE gat=cat | V dorm=sleep | P sota=under@place-marker(sota) el=DEFINITE llit=bed .
      also: P V S
    saying-where.5:
      say: V som=be+we | P a=at@place-marker(a) casa=home .
      not: a casa > en casa @fixed-expression(a_casa) / casa @word-needed(a) / casa a @word-before-noun(a)
    story.1:
      say: S l'~=DEFINITE Omar=omar | V treballa=work | P en=at una=INDEFINITE escola=school .
    story.2:
      say: T avui=today | V es=REFLEXIVE desperta=wake-up+he | Tb tard=late-adv .
    story.3:
      say: V esmorza=eat:esmorzar+he>eat+breakfast+he | P a=at>on l'~=DEFINITE autobús=bus .
    story.4:
      say: T a=at les=DEFINITE vuit=eight | V és=be+he | P a=in l'~=DEFINITE aula=classroom .
    story.5:
      say: L però=but | S els=DEFINITE nens=child | X no=not | P@pronoun-before-verb hi=there:hi | V són=be .
    story.6:
      say: S la=DEFINITE Sara=sara | V truca=call | T a=at les=DEFINITE nou=nine .
    story.7:
      say: X Omar=omar , | T avui=today | V és=be | C festa=holiday !
  questions:
    - On esmorza l'Omar? | A l'autobús. | A casa. | A l'escola.
    - Quan truca la Sara? | A les nou. | A les vuit. | A la nit.

yes-and-no:
  title: Sí i no
  patterns:
    saying-no:
      name: Dir que no
      shape: S no V O
      notes: negation-with(no) negation-before-verb
    yes-no-questions:
      name: Fer preguntes de sí o no
      shape:
        - V O ?
        - S V P ?
        - V P , S ?
      notes: question-by-intonation polite-you(vostè)
      forms:
        - tu → parles?
        - vostè → parla?
  sentences:
    saying-no.1:
      say: X no=not@negation-with(no) | V@verb-after-negation menjo=eat+i | O carn=meat .
      not: no menjo > menjo no @negation-before-verb / no menjar @verb-agrees / res menjo @negation-with(no)
    saying-no.2:
      say: S [ la=DEFINITE ] Mia=mia | X no=not@negation-with(no) | V beu=drink | O cafè=coffee .
      not: no beu > beu no @negation-before-verb / no beure / no bec @verb-agrees
    saying-no.3:
      say: X perdoni=sorry+POLITE , | Xb no=not@negation-with(no) | O [ ho=it ] | V entenc=understand+i .
      also: Xb O V , X
    saying-no.4:
      say: X no=not@negation-with(no) | V@verb-after-negation som=be+we | C turistes=tourist .
      not: no som > som no @negation-before-verb / no estem @word-for-this-sense(ser,estar) / no soc @verb-agrees
    saying-no.5:
      say: S el=DEFINITE telèfon=phone | X no=not@negation-with(no) | V és=be | P a=in la=DEFINITE bossa=bag .
      also: X V P , S
      not: no és > és no @negation-before-verb / no @word-needed(és) / no són @verb-agrees
    yes-no-questions.1:
      say: S [ vostè=you+POLITE@polite-you(vostè) ] | V parla=speak@question-by-intonation | O anglès=english ?
      also: V O , S / V S O
      not: parla > parles @form-matches-listener / parlar @verb-agrees / fa parlar @question-by-intonation
    yes-no-questions.2:
      say: V necessites=need+you@question-by-intonation | O ajuda=help-noun ?
      not: necessites > fas necessitar @question-by-intonation / necessita @form-matches-listener / ets necessites @word-not-needed(ets)
    yes-no-questions.3:
      say: S el=DEFINITE tren=train | V para=stop@question-by-intonation | P aquí=here ?
      also: V P , S / P V S / V S P
      not: para > fa parar @question-by-intonation / paren / parar @verb-agrees
    yes-no-questions.4:
      say: S [ en=DEFINITE ] Leo=leo | V és=be@question-by-intonation | P a=at l'~=DEFINITE hotel=hotel ?
      also: V P , S / V S P
    yes-no-questions.5:
      say: S [ ells=they ] | V saben=know@question-by-intonation | O l'~=DEFINITE adreça=address ?
      also: V O , S / V S O
      not: saben > sap / saber @verb-agrees / fan saber @question-by-intonation
    story.1:
      say: S el=DEFINITE gat=cat | X no=not | V menja=eat | L2 i=and | S2 el=DEFINITE senyor_Silva=mr-silva | V2 truca=call | R2 a=to la=DEFINITE Sara=sara .
      clauses: 2=main
    story.2:
      say: S el=DEFINITE gat=cat | V necessita=need | O algun=some medicament=medicine ?
    story.3:
      say: X em_sap_greu=sorry , | Xb no=not | O ho=it | V sé=know+i .
    story.4:
      say: T al=in+DEFINITE vespre=evening , | S la=DEFINITE Sara=sara | V veu=see | O en=DEFINITE Tom=tom i=and el=DEFINITE gat=cat | P al=in+DEFINITE jardí=garden .
    story.5:
      say: X Tom=tom , | S tu=you | V dones_menjar=feed | R al=to+DEFINITE gat=cat ?
    story.6:
      say: X sí=yes , | L i=and | S la=DEFINITE Mia=mia | Xb també=also | R li=he>cat | V dona_menjar=feed .
    story.7:
      say: X senyor_Silva=mr-silva , | S el=DEFINITE gat=cat | Xb no=not | V necessita=need | O cap=none metge=doctor !
  questions:
    - On veu el gat, la Sara? | Al jardí. | Sota el llit. | A prop del riu.
    - Qui dona menjar al gat? | En Tom i la Mia. | La Sara i l'Omar. | En Leo i la Nina.

family:
  title: La família
  patterns:
    having-something:
      name: Dir què tens
      shape: S V O
      notes: have-with(tenir) stem-changes(tenir)
      forms:
        - tenir → tinc, tens, té, tenim, teniu, tenen
    whose-it-is:
      name: Dir de qui és
      shape:
        - S V el meu …
        - S V … de …
      notes: possessive-agrees possession-with(de) owner-after-thing
      forms:
        - jo → el meu, la meva, els meus, les meves
        - tu → el teu, la teva
        - ell, ella, vostè, ells → el seu, la seva
        - nosaltres → el nostre, la nostra
  sentences:
    having-something.1:
      say: S [ en=DEFINITE ] Tom=tom | V té=have@have-with(tenir) | O un=INDEFINITE gos=dog .
      also: en Tom té gos.
      not: té > tinc / tenen @verb-agrees / ha @word-for-this-sense(tenir,haver)
    having-something.2:
      say: V tinc=have+i@have-with(tenir) | O un=INDEFINITE germà_gran=older-brother .
      not: tinc > teno @stem-changes(tenir) / he @word-for-this-sense(tenir,haver) / tenir @verb-agrees
    having-something.3:
      say: S [ vostè=you+POLITE ] | V té=have@have-with(tenir) | O fills=child:el_fill+PLURAL ?
      also: V O , S / V S O
      not: té > tens @form-matches-listener / ha @word-for-this-sense(tenir,haver) / tenen @verb-agrees
    having-something.4:
      say: V tenen=have+they@have-with(tenir) | O una=INDEFINITE filla=daughter .
    having-something.5:
      say: X no=not | V@verb-after-negation tenim=have+we@have-with(tenir) | O cotxe=car@no-article .
      not: no tenim > tenim no @negation-before-verb / no hem @word-for-this-sense(tenir,haver) / no tenir @verb-agrees
    whose-it-is.1:
      say: S aquesta=this | V és=be | C la=DEFINITE meva=my@possessive-agrees família=family .
      also:
        - C V S / V C ~S
        - aquesta família és la meva.
      not: la meva > meva @word-needed(la) / el meu / la meu @possessive-agrees
    whose-it-is.2:
      say: S [ l'~=DEFINITE ] Omar=omar | V és=be | C el=DEFINITE marit=husband de=of@possession-with(de) [ la=DEFINITE ] Sara=sara .
      also: C V S
      not: el marit de la Sara > la Sara marit / de la Sara marit @owner-after-thing / el marit la Sara @word-needed(de)
    whose-it-is.3:
      say: S aquest=this | V és=be | C el=DEFINITE teu=your@possessive-agrees paraigua=umbrella ?
      also:
        - V S C / V C , S / C V S
        - V C ~S
        - aquest paraigua és teu?
        - és teu, aquest paraigua?
        - aquest paraigua és el teu?
        - és el teu, aquest paraigua?
      not: el teu > la teva @noun-gender(paraigua,MASCULINE) / teu @word-needed(el) / el teva @possessive-agrees
    whose-it-is.4:
      say: S la=DEFINITE seva=her@possessive-agrees mare=mother | V és=be | C infermera=nurse .
      not: la seva > seva @word-needed(la) / el seu / la seves @possessive-agrees
    whose-it-is.5:
      say: S els=DEFINITE nostres=our@possessive-agrees pares=parent | V tenen=have | O una=INDEFINITE granja=farm .
      also: els pares tenen una granja.
    story.1:
      say: S la=DEFINITE Mia=mia | V troba=find | O una=INDEFINITE foto=photo | P al=in+DEFINITE llibre=book del=of+DEFINITE senyor_Silva=mr-silva .
    story.2:
      say: P a=in la=DEFINITE foto=photo , | S un=INDEFINITE home=man jove=young | V va=go>be | M en=in>on moto=motorcycle .
    story.3:
      say: S aquest=this | V és=be | C el=DEFINITE seu=your+POLITE fill=son ?
    story.4:
      say: X no=no , | S aquest=this>that | V soc=be | C jo=i !
    story.5:
      say: S la=DEFINITE moto=motorcycle | V és=be | P al=in+DEFINITE meu=my garatge=garage | L2 i=and | V2 tinc=have+i | O2 la=DEFINITE clau=key .
      clauses: 2=main
    story.6:
      say: V té=have+you+POLITE | O temps=time , | T avui=today ?
    story.7:
      say: T a=in la=DEFINITE tarda=afternoon , | S els=DEFINITE veïns=neighbor | V veuen=see | O la=DEFINITE Mia=mia i=and el=DEFINITE senyor_Silva=mr-silva | P dalt_de=on la=DEFINITE moto=motorcycle !
  questions:
    - On troba la foto, la Mia? | En un llibre. | En una bossa. | Al garatge.
    - Qui és l'home de la foto? | El senyor Silva. | El fill del senyor Silva. | El marit de la Sara.

at-home:
  title: A casa
  patterns:
    describing-things:
      name: Dir com és una cosa
      shape: S V C
      notes: adjective-agrees complement-after-verb
      forms:
        - petit → petita, petits, petites
        - ser → és petita
        - estar → estic cansada
    what-is-there:
      name: Dir què hi ha en un lloc
      shape:
        - hi ha O P
        - P hi ha O
      notes: existence-with(hi_ha) word-never-changes(hi_ha) existing-thing-after-verb
  sentences:
    describing-things.1:
      say: S la=DEFINITE cuina=kitchen | V és=be | C petita=small+FEMININE@adjective-agrees .
      also: V C , S
      not: petita > petit / petites / petits @adjective-agrees
    describing-things.2:
      say: S l'~=DEFINITE aigua=water@noun-gender(aigua,FEMININE) | V és=be | C freda=cold+FEMININE@adjective-agrees .
      also: V C , S
      not: freda > fred @noun-gender(aigua,FEMININE) / fredes / freds @adjective-agrees
    describing-things.3:
      say: S casa=house seva=your+POLITE@fixed-expression(casa_seva) | V és=be | C [ molt=very ] bonica=beautiful+FEMININE@adjective-agrees !
      also: V C , S
    describing-things.4:
      say: S les=DEFINITE tovalloles=towel | V són=be | C netes=clean+FEMININE+PLURAL@adjective-agrees ?
      also: V C , S
      not: netes > neta / nets / net @adjective-agrees
    describing-things.5:
      say: V estic=be:estar+i@be-for-state(estar) | C molt=very cansada=tired+FEMININE@form-matches-speaker .
      not: molt cansada > molt cansat @form-matches-speaker / molta cansada @word-never-changes(molt) / cansada molt @word-before-word(molt,cansada)
    what-is-there.1:
      say: V hi_ha=exist@existence-with(hi_ha) | O@existing-thing-after-verb un=INDEFINITE arbre=tree | P al=in+DEFINITE jardí=garden .
      also: P V O / V P O
      not: hi_ha > ha / està / hi @existence-with(hi_ha)
    what-is-there.2:
      say: V hi_ha=exist@word-never-changes(hi_ha) | O@existing-thing-after-verb tasses=cup+PLURAL | P al=at+DEFINITE prestatge=shelf .
      also: P V O
      not: hi_ha > estan / han / ha @existence-with(hi_ha)
    what-is-there.3:
      say: V hi_ha=exist@existence-with(hi_ha) | O@existing-thing-after-verb dutxa=shower | P al=in+DEFINITE bany=bathroom ?
      also: P V O
    what-is-there.4:
      say: X no=not>none+not | V@verb-after-negation hi_ha=exist@absence-with(no_hi_ha) | O@existing-thing-after-verb llet=milk | P a=in la=DEFINITE nevera=fridge .
      also: P X V O
      not: no hi_ha > hi_ha no @negation-before-verb / no ha / no està @absence-with(no_hi_ha)
    what-is-there.5:
      say: V hi_ha=exist@existence-with(hi_ha) | O@existing-thing-after-verb un=INDEFINITE ratolí=mouse | P a=in la=DEFINITE meva=my habitació=room !
      also: P V O / V P O
    story.1:
      say: S el=DEFINITE pis=apartment de=of la=DEFINITE Mia=mia | V és=be | C bonic=nice , | L2 però=but | V2 no=not hi_ha=exist | O2 cadires=chair .
      clauses: 2=main
    story.2:
      say: T avui=today | V és=be | C el=DEFINITE seu=her aniversari=birthday | L2 i=and | V2 està=be:estar+she | C2 sola=alone .
      clauses: 2=main
    story.3:
      say: T al=in+DEFINITE vespre=evening | V sent=hear+she | O un=INDEFINITE soroll=noise .
    story.4:
      say: V hi_ha=exist | O@existing-thing-after-verb gent=people | P a=at la=DEFINITE porta=door !
    story.5:
      say: V són=be+they | C els=DEFINITE seus=her veïns=neighbor .
    story.6:
      say: S en=DEFINITE Tom=tom | V porta=bring | O un=INDEFINITE pastís=cake | L2 i=and | S2 tothom=everyone | V2 porta=bring | O2 una=INDEFINITE cadira=chair .
      clauses: 2=main
    story.7:
      say: T ara=now | S el=DEFINITE pis=apartment | V és=be | C ple=full | L2 i=and | S2 la=DEFINITE Mia=mia | V2 està=be:estar | C2 contenta=happy .
      clauses: 2=main
  questions:
    - Qui hi ha a la porta? | Els veïns de la Mia. | Els pares de la Mia. | El germà gran de la Mia.
    - Què porta tothom? | Una cadira. | Una tassa. | Un llibre.

food:
  title: El menjar
  patterns:
    liking-things:
      name: Dir què t'agrada
      shape:
        - E V S
        - a … li V S
      notes: liked-thing-is-subject(agradar) definite-for-general
      forms:
        - jo, tu, ell → m'agrada, t'agrada, li agrada
        - nosaltres, vosaltres, ells → ens agrada, us agrada, els agrada
        - m'agrada el te → m'agraden les pomes
    wanting-and-ordering:
      name: Voler i demanar
      shape:
        - V O
        - voldria O , si us plau
      notes: want-with(voler) request-with(voldria)
      forms:
        - voler → vull, vols, vol, volem, voleu, volen
        - vull, volem → voldria, voldríem
  sentences:
    liking-things.1:
      say: E m'~=i | V agrada=like@liked-thing-is-subject(agradar) | S la=DEFINITE@definite-for-general xocolata=chocolate .
      also: S E V
      not: m'~ agrada > jo agrado / m'~ agrado @liked-thing-is-subject(agradar) / em agrada @form-by-next-sound(m')
    liking-things.2:
      say: E t'~=you | V agrada=like@liked-thing-is-subject(agradar) | S el=DEFINITE formatge=cheese ?
      also: S E V
      not: agrada el > agrades el @liked-thing-is-subject(agradar) / agrada @definite-for-general / agraden el @verb-agrees
    liking-things.3:
      say: E a=to la=DEFINITE meva=my filla=daughter | X no=not | Eb li=she>daughter@pronoun-repeats-noun(li) | V agraden=like@liked-thing-is-subject(agradar) | S les=DEFINITE verdures=vegetable .
      also:
        - S X Eb V E / E S X Eb V / X Eb V S , E
        - S X V E ~Eb
      not: agraden > agrada @liked-thing-is-subject(agradar) / agradar / agrades @verb-agrees
    liking-things.4:
      say: E ens=we | V agrada=like@liked-thing-is-subject(agradar) | S aquest=this restaurant=restaurant .
      also: S E V
      not: ens agrada > agradem / ens agradem @liked-thing-is-subject(agradar) / ens agraden @verb-agrees
    liking-things.5:
      say: E als=to+DEFINITE nens=child | Eb els=they>child@pronoun-repeats-noun(els) | V encanta=love:encantar@liked-thing-is-subject(encantar) | S el=DEFINITE gelat=ice-cream .
      also:
        - S Eb V E / E S Eb V / Eb V S , E
        - S V E ~Eb
    wanting-and-ordering.1:
      say: V vull=want+i@want-with(voler) | O un=INDEFINITE entrepà=sandwich .
      not: vull > volo @stem-changes(voler) / voler @verb-agrees / vull a @verb-takes-direct-object(voler)
    wanting-and-ordering.2:
      say: V vol=want+you+POLITE@want-with(voler) | O sucre=sugar ?
      not: vol > vols @form-matches-listener / voler @verb-agrees / vol de @verb-takes-direct-object(voler)
    wanting-and-ordering.3:
      say: S [ ella=she ] | X no=not | V vol=want@want-with(voler) | O arròs=rice .
      not: no vol > vol no @negation-before-verb / no vull / no volen @verb-agrees
    wanting-and-ordering.4:
      say: V voldria=want+i+CONDITIONAL@request-with(voldria) | O una=INDEFINITE amanida=salad , | X [ si_us_plau=please ] .
      also: X , V O / V , X , O
    wanting-and-ordering.5:
      say: V voldríem=want+we+CONDITIONAL@request-with(voldríem) | O suc=juice , | X [ si_us_plau=please ] .
      also: X , V O / V , X , O
      not: voldríem > voler @verb-agrees / voldríem de / voldríem a @verb-takes-direct-object(voler)
    story.1:
      say: S la=DEFINITE Sara=sara | V té=have>be | O gana=hunger>hungry | L2 i=and | V2 vol=want | O2 sopa=soup .
      clauses: 2=main
    story.2:
      say: S l'~=DEFINITE Omar=omar | V cuina=cook , | L2 però=but | S2 la=DEFINITE seva=his sopa=soup | V2 és=be | C2 molt=very salada=salty .
      clauses: 2=main
    story.3:
      say: E t'~=you | V agrada=like | S la=DEFINITE meva=my sopa=soup ?
    story.4:
      say: E m'~=i | V agrada=like | S el=DEFINITE bol=bowl .
    story.5:
      say: S l'~=DEFINITE Omar=omar | V tasta=taste-verb | O la=DEFINITE sopa=soup | L2 i=and | V2 truca=call | R2 a=to un=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: V voldríem=want+we+CONDITIONAL | O una=INDEFINITE pizza=pizza , | X si_us_plau=please .
    story.7:
      say: S el=DEFINITE cambrer=waiter | T ja=already | V sap=know | O la=DEFINITE seva=their adreça=address .
  questions:
    - Què li agrada a la Sara? | El bol. | La sopa. | El pa.
    - Què demana l'Omar? | Una pizza. | Una amanida. | Arròs.

shopping:
  title: Anar a comprar
  patterns:
    what-kind:
      name: Dir de quina mena
      shape: S V O
      notes: adjective-after-noun adjective-agrees
      forms:
        - blanc → una camisa blanca
        - nou → sabates noves
        - bo → un bon preu
    counting-and-amounts:
      name: Nombres i quantitats
      shape:
        - V tres …
        - V una mica de …
      notes: word-before-noun(tres) plural-form
      forms:
        - dos ous → dues ampolles
        - molt → molta, molts, moltes
  sentences:
    what-kind.1:
      say: V vull=want+i | O una=INDEFINITE camisa=shirt blanca=white@adjective-after-noun .
      not: camisa blanca > blanca camisa @adjective-after-noun / camisa blanc / camisa blanques @adjective-agrees
    what-kind.2:
      say: S [ la=DEFINITE ] Nina=nina | V necessita=need | O sabates=shoe noves=new@adjective-after-noun .
      also: la Nina necessita noves sabates.
      not: noves > nous / nova / nou @adjective-agrees
    what-kind.3:
      say: V té=have+you+POLITE | O una=INDEFINITE caixa=box gran=big@adjective-after-noun ?
      also: té una gran caixa?
    what-kind.4:
      say: E li=she | V agrada=like | S el=DEFINITE vestit=dress vermell=red@adjective-after-noun .
      also: S E V
      not: vestit vermell > vermell vestit @adjective-after-noun / vestit vermella / vestit vermells @adjective-agrees
    what-kind.5:
      say: V és=be | C un=INDEFINITE bon=good@form-of-word(bo,bon) preu=price .
      not: bon > bo @form-of-word(bo,bon) / bona / bons @adjective-agrees
      also:
        - és un preu bo.
        - és bon preu.
    counting-and-amounts.1:
      say: S [ en=DEFINITE ] Tom=tom | V compra=buy | O tres=three@word-before-noun(tres) tomàquets=tomato+PLURAL .
      not: tres tomàquets > tres tomàquet @plural-form / tomàquets tres @word-before-noun(tres) / tres de tomàquets @word-not-needed(de)
    counting-and-amounts.2:
      say: V necessitem=need+we | O sis=six@word-before-noun(sis) ous=egg+PLURAL@plural-form .
    counting-and-amounts.3:
      say: V voldria=want+i+CONDITIONAL | O dues=two+FEMININE@word-agrees-with(dues,ampolles) ampolles=bottle+PLURAL d'~=of aigua=water .
      not: ampolles d'~ aigua > ampolla d'~ aigua @plural-form / ampolles aigua @word-needed(de) / ampolles de aigua @form-by-next-sound(d')
    counting-and-amounts.4:
      say: P en=in>on aquest=this carrer=street | V hi_ha=exist | O moltes=many@word-agrees-with(moltes,botigues) botigues=store+PLURAL .
      also: V O P
      not: moltes > molt / molts / molta @word-agrees-with(moltes,botigues)
    counting-and-amounts.5:
      say: V tinc=have+i | O una_mica=a-little@partitive-amount(una_mica_de) de=of diners=money .
    story.1:
      say: S en=DEFINITE Leo=leo | V vol=want | O un=INDEFINITE abric=coat nou=new .
    story.2:
      say: S ell=he i=and la=DEFINITE Mia=mia | V són=be | P en=in una=INDEFINITE botiga=store cara=expensive .
    story.3:
      say: S en=DEFINITE Leo=leo | V s'~=REFLEXIVE emprova=try-on | O cinc=five abrics=coat negres=black i=and quatre=four abrics=coat blaus=blue .
    story.4:
      say: S aquests=this abrics=coat | X no=not | E li=he | V agraden=like .
    story.5:
      say: T llavors=then | V veu=see+he | O un=INDEFINITE abric=coat marró=brown | P sobre=on una=INDEFINITE cadira=chair .
    story.6:
      say: V vull=want+i | O aquest=this abric=coat tan=so-degree bonic=beautiful !
    story.7:
      say: X Leo=leo , | S aquest=this>that | V és=be | C el=DEFINITE teu=your abric=coat vell=old .
  questions:
    - Quants abrics negres s'emprova en Leo? | Cinc. | Quatre. | Dos.
    - Quin abric li agrada a en Leo? | El seu abric vell. | Un abric blau. | L'abric de la Mia.

getting-to-know-you:
  title: Ens coneixem
  patterns:
    asking-what-who:
      name: Preguntar què i qui
      shape:
        - què V S ?
        - qui V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Preguntar on i quan
      shape:
        - on V S ?
        - quan V S ?
      notes: question-word-first verb-after-question-word subject-after-verb
  sentences:
    asking-what-who.1:
      say: O què=what@question-word-first | V estudies=study+you ?
      not: què estudies > quin estudies @word-for-this-sense(què,quin) / què estudia @form-matches-listener / què tu estudies @verb-after-question-word
      also:
        - tu què estudies?
        - què estudies, tu?
    asking-what-who.2:
      say: C com=how>what@fixed-expression(com_es_diu) | V es=REFLEXIVE diu=call-name:dir-se>name+be , | S@subject-after-verb [ vostè=you+POLITE>your+you ] ?
      also: S , C V
    asking-what-who.3:
      say: C qui=who@question-word-first | V és=be | S aquella=that dona=woman alta=tall ?
      also: S , C V
      not: qui és > és qui @question-word-first / qui està @word-for-this-sense(ser,estar) / qui @word-needed(és)
    asking-what-who.4:
      say: O què=what@question-word-first | V vol_dir=mean | S aquesta=this paraula=word ?
      also: S , O V
      not: què vol_dir aquesta paraula > què aquesta paraula vol_dir @verb-after-question-word / qui vol_dir aquesta paraula @word-for-this-sense(què,qui) / vol_dir què aquesta paraula @question-word-first
    asking-what-who.5:
      say: S qui=who@question-word-first | V té=have | O alguna=some pregunta=question ?
    asking-where-when.1:
      say: P on=where@question-word-first | V vius=live+you ?
      not: on vius > on viu @form-matches-listener / en on vius @word-not-needed(en) / on ets vius @word-not-needed(ets)
    asking-where-when.2:
      say: T quan=when@question-word-first | V comença=start | S la=DEFINITE festa=party ?
      also: S , T V
      not: quan comença la festa > quan la festa comença @verb-after-question-word / quant comença la festa @word-for-this-sense(quan,quant) / quan comencen la festa @verb-agrees
    asking-where-when.3:
      say: P on=where@question-word-first | V és=be | S el=DEFINITE lavabo=restroom ?
      also: S , P V
      not: és el lavabo > el lavabo és @verb-after-question-word / el lavabo @word-needed(és) / són el lavabo @verb-agrees
    asking-where-when.4:
      say: T quan=when@question-word-first | V tanca=close | S la=DEFINITE biblioteca=library ?
      also: S , T V
    asking-where-when.5:
      say: P on=where@question-word-first | V són=be | S els=DEFINITE [ nostres=our ] convidats=guest ?
      also: S , P V
      not: on són > són on @question-word-first / on és @verb-agrees / on @word-needed(són)
    story.1:
      say: S en=DEFINITE Leo=leo | V parla=talk | M amb=with una=INDEFINITE dona=woman | P al=at+DEFINITE tren=train .
    story.2:
      say: P on=where | V treballa=work , | S vostè=you+POLITE ?
    story.3:
      say: V treballo=work+i | P en=in una=INDEFINITE oficina=office | Pb a_prop=near del=of+DEFINITE pont=bridge vell=old .
    story.4:
      say: S la=DEFINITE meva=my germana_petita=younger-sister | X també=also | P@pronoun-before-verb hi=there:hi | V treballa=work , | L2 i=and | S2 la=DEFINITE seva=her cap=boss | V2 és=be | C2 molt=very estricta=strict !
      clauses: 2=main
    story.5:
      say: C com=how>what | V es=REFLEXIVE diu=call-name:dir-se>name+be | S@subject-after-verb la=DEFINITE seva=your+POLITE germana_petita=younger-sister ?
    story.6:
      say: V es=REFLEXIVE diu=call-name:dir-se+she>her+name+be | C Mia=mia .
    story.7:
      say: S jo=i | V soc=be | C la=DEFINITE seva=her cap=boss tan=so-degree>very estricta=strict .
  questions:
    - On és l'oficina? | A prop del pont. | A prop de la biblioteca. | A prop de l'hotel.
    - Qui és la dona del tren? | La cap de la Mia. | La metgessa de la Mia. | La veïna de la Mia.

in-town:
  title: Per la ciutat
  patterns:
    going-and-coming:
      name: Anar a un lloc i venir-ne
      shape:
        - S V a P
        - S V de P
      notes: destination-marker(a) source-marker(de) contraction(a,el)
      forms:
        - anar → vaig, vas, va, anem, aneu, van
        - el mercat → al mercat, del mercat
        - l'estació → a l'estació, de l'estació
    giving-instructions:
      name: Donar instruccions
      shape:
        - V O
        - no V O
      notes: command-form form-matches-listener negative-command-with(no)
      forms:
        - tu → mira, no miris
        - vostè → miri, no miri
        - vostès → mirin, no mirin
  sentences:
    going-and-coming.1:
      say: S [ en=DEFINITE ] Tom=tom | V va=go | P al=to+DEFINITE@contraction(a,el) mercat=market .
      not: al > a el @contraction(a,el) / el @word-needed(a) / a la @noun-gender(mercat,MASCULINE)
      also: el Tom va al mercat.
    going-and-coming.2:
      say: S aquest=this tren=train | V ve=come | P de=from@source-marker(de) París=paris .
      also: V P , S
      not: de París > París @word-needed(de) / París de @word-before-noun(de) / d'~ París @form-by-next-sound(de)
    going-and-coming.3:
      say: S aquest=this autobús=bus | V va=go | P a=to@destination-marker(a) l'~=DEFINITE aeroport=airport ?
      also: V P , S / V S P
      not: a l'~ aeroport > al aeroport @form-by-next-sound(l') / en l'~ aeroport @destination-marker(a) / l'~ aeroport @word-needed(a)
    going-and-coming.4:
      say: T els=DEFINITE dissabtes=saturday+PLURAL | V anem=go+we | P a=to@destination-marker(a) la=DEFINITE platja=beach .
      also: V (P T)
    going-and-coming.5:
      say: V vaig=go+i>walk+i | M a_peu=walk:anar_a_peu | P de=from@source-marker(de) l'~=DEFINITE estació=station | Pb a=to@destination-marker(a) l'~=DEFINITE oficina=office .
      also: V (M P-Pb) / P Pb V M
    giving-instructions.1:
      say: V obri=open+IMPERATIVE+POLITE@command-form | O la=DEFINITE porta=door , | X [ si_us_plau=please ] .
      also: X , V O / V , X , O
      not: obri > obre @form-matches-listener / obrir / obres @command-form
    giving-instructions.2:
      say: V giri=turn+IMPERATIVE+POLITE@command-form | P a_la_dreta=right-direction | Pb a=at la=DEFINITE cantonada=corner .
      also: Pb , V P / V Pb P
      not: giri > gira @form-matches-listener / girant / giris @command-form
    giving-instructions.3:
      say: V mira=look+IMPERATIVE@command-form | O el=DEFINITE mapa=map .
    giving-instructions.4:
      say: X no=not@negative-command-with(no) | V@verb-after-negation oblidis=forget+you+SUBJUNCTIVE@form-needed(SUBJUNCTIVE) | O el=DEFINITE bitllet=ticket !
      not: no oblidis > no oblida / no oblidar @form-needed(SUBJUNCTIVE) / oblidis no @negation-before-verb
    giving-instructions.5:
      say: V esperin=wait+IMPERATIVE+POLITE+PLURAL@form-matches-listener | P aquí=here , | X [ si_us_plau=please ] .
      also: X , V P / V , X , P
      not: esperin > espera / esperi @form-matches-listener / esperen @command-form
    story.1:
      say: S la=DEFINITE Mia=mia | V va=go | P al=to+DEFINITE parc=park | M amb=with el=DEFINITE gos=dog d'~=of en=DEFINITE Tom=tom .
    story.2:
      say: V oblida=forget+she | O el=DEFINITE camí=way-route de=of casa=home | L2 i=and | V2 truca=call | R2 a=to en=DEFINITE Tom=tom .
      clauses: 2=main
    story.3:
      say: V no=not et=REFLEXIVE preocupis=worry+SUBJUNCTIVE , | V2 segueix=follow+IMPERATIVE | O2 el=DEFINITE gos=dog .
      clauses: 2=main
    story.4:
      say: S el=DEFINITE gos=dog | V corre=run | P del=from+DEFINITE parc=park | Pb al=to+DEFINITE mercat=market .
    story.5:
      say: P allà=there | S el=DEFINITE gos=dog | V seu=sit | L2 i=and | V2 mira=look | O2 un=INDEFINITE os=bone gran=big .
      clauses: 2=main
    story.6:
      say: S la=DEFINITE Mia=mia | V espera=wait | T deu=ten minuts=minute | L2 i=and | T2 després=then | V2 compra=buy | O2 l'~=DEFINITE os=bone .
      clauses: 2=main
    story.7:
      say: T ara=now | S el=DEFINITE gos=dog | V recorda=remember | O el=DEFINITE camí=way-route de=of casa=home !
  questions:
    - Cap a on corre el gos? | Cap al mercat. | Cap a l'estació. | Cap a la platja.
    - Què compra la Mia? | Un os. | Un mapa. | Un bitllet.

free-time:
  title: El temps lliure
  patterns:
    being-able:
      name: Dir què saps o pots fer
      shape: S V Vb O
      notes: skill-or-possibility(saber,poder) one-verb-changes
      forms:
        - saber → sé, saps, sap, sabem, sabeu, saben
        - poder → puc, pots, pot, podem, podeu, poden
    how-often:
      name: Dir amb quina freqüència
      shape:
        - S V T
        - S sempre V O
      notes: present-for-habit time-after-verb word-never-changes(cada)
      forms:
        - dia → cada dia
        - setmana → un cop per setmana
  sentences:
    being-able.1:
      say: V sé=know+i>can+i@skill-or-possibility(saber,poder) | Vb nedar=swim .
      not: nedar > nedo @one-verb-changes / a nedar @word-not-needed(a) / nedant @verb-form-after(saber,INFINITIVE)
    being-able.2:
      say: S [ l'~=DEFINITE ] Omar=omar | V sap=know>can@skill-or-possibility(saber,poder) | Vb tocar=play-music | O la=DEFINITE guitarra=guitar .
      not: tocar > toca @one-verb-changes / jugar @word-for-this-sense(tocar,jugar) / a tocar @word-not-needed(a)
    being-able.3:
      say: V saps=know+you>can+you@skill-or-possibility(saber,poder) | Vb ballar=dance ?
      not: saps ballar > saps balles / saber balles @one-verb-changes / saps a ballar @word-not-needed(a)
    being-able.4:
      say: S el=DEFINITE [ meu=my ] pare=father | X no=not | V sap=know>can@ability-with(saber) | Vb cantar=sing .
    being-able.5:
      say: V podem=can+we@skill-or-possibility(saber,poder) | Vb venir=come | T demà=tomorrow .
      also: T V Vb / V T Vb
      not: podem venir > sabem venir @skill-or-possibility(saber,poder) / podem venim @one-verb-changes / podem de venir @word-not-needed(de)
    how-often.1:
      say: S [ en=DEFINITE ] Leo=leo | V viatja=travel@present-for-habit | T sovint=often .
      also: (S T) V
      not: viatja sovint > viatjar sovint / viatgen sovint @verb-agrees / viatja a sovint @word-not-needed(a)
    how-often.2:
      say: V llegeixo=read+i | T cada=every@word-before-noun(cada) dia=day .
      also: T V
      not: cada dia > dia cada @word-before-noun(cada) / cada dies @number-takes-form(cada,SINGULAR) / cada el dia @word-not-needed(el)
    how-often.3:
      say: T de_vegades=sometimes | V mirem=watch+we@present-for-habit | O pel·lícules=movie antigues=old:antic .
      also:
        - V (T O)
        - de vegades mirem antigues pel·lícules.
    how-often.4:
      say: S [ ella=she ] | T sempre=always | V escolta=listen@present-for-habit | O música=music | P al=in+DEFINITE cotxe=car .
      also: S V (T O) P / (P S) (T V) O / S V O P T
    how-often.5:
      say: V juguen=play+they | O a=at tennis=tennis | T un=one>once cop=time-occasion:el_cop>once@fixed-expression(un_cop_per_setmana) per=by>every setmana=week .
      also: T V O / V T O
      not: un cop per > un temps per @word-for-this-sense(cop,temps) / una cop per @noun-gender(cop,MASCULINE) / un cop @word-needed(per)
    story.1:
      say: S la=DEFINITE Nina=nina | V va=go | T sovint=often | P al=to+DEFINITE riu=river , | L2 però=but | V2 no=not sap=know+she>can+she | V2b nedar=swim .
      clauses: 2=main
    story.2:
      say: S el=DEFINITE senyor_Silva=mr-silva | P@pronoun-before-verb hi=there:hi | V neda=swim | T cada=every matí=morning .
    story.3:
      say: R me=i | O ~'n=of+it | V pot=can+you+POLITE | Vb ensenyar=teach ?
    story.4:
      say: "X sí=yes , | L però=but | S jo=i | Xb també=also | V necessito=need | O ajuda=help-noun : | V2 no=not sé=know+i>can+i | V2b enviar=send | O2 fotos=photo ."
      clauses: 2=main
    story.5:
      say: V practiquen=practice-verb+they | M junts=together | T cada=every dissabte=saturday .
    story.6:
      say: T ara=now | S la=DEFINITE Nina=nina | V sap=know>can | Vb nedar=swim .
    story.7:
      say: L i=and | S el=DEFINITE senyor_Silva=mr-silva | V envia=send | O vint=twenty fotos=photo del=of+DEFINITE seu=his gat=cat | T cada=every dia=day !
  questions:
    - Quan practiquen junts la Nina i el senyor Silva? | Cada dissabte. | Cada matí. | Cada diumenge.
    - Què surt a les fotos del senyor Silva? | El seu gat. | El seu jardí. | El riu.
