first-sentences:
  title: Le prime frasi
  patterns:
    who-does-what:
      name: Chi fa che cosa
      shape:
        - S V O
        - V O
      notes: object-after-verb verb-agrees subject-in-verb
      forms:
        - parlare → io parlo, tu parli, lui parla
        - parlare → noi parliamo, voi parlate, loro parlano
    who-someone-is:
      name: Dire chi è qualcuno
      shape:
        - S V C
        - V C
      notes: be-for-identity(essere) complement-after-verb subject-in-verb
      forms:
        - essere → io sono, tu sei, lui è
        - essere → noi siamo, voi siete, loro sono
  sentences:
    who-does-what.1:
      say: S Mia=mia | V beve=drink@verb-agrees | O [ il=DEFINITE ] tè=tea .
      not: beve > bevo / bevono / bere @verb-agrees
    who-does-what.2:
      say: S [ io=i ] | V parlo=speak+i@subject-in-verb | O inglese=english .
      not: parlo > parla / parli / parlare @verb-agrees
    who-does-what.3:
      say: V abbiamo=have+we@subject-in-verb bisogno=need | O di=of@verb-takes-preposition(avere_bisogno,di) un=INDEFINITE taxi=taxi .
      not: di un taxi > un taxi @verb-takes-preposition(avere_bisogno,di) / di taxi un @word-before-noun(un) / di una taxi @noun-gender(taxi,MASCULINE)
    who-does-what.4:
      say: S Omar=omar | V compra=buy@verb-agrees | O [ il=DEFINITE ] pane=bread .
      not: compra il pane > compra pane il @word-before-noun(il) / compro il pane / comprare il pane @verb-agrees
    who-does-what.5:
      say: S i=DEFINITE bambini=child+PLURAL | V mangiano=eat@verb-agrees | O [ le=DEFINITE ] mele=apple+PLURAL .
      not: mangiano > mangia / mangio / mangiare @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V è=be@be-for-identity(essere) | C [ un=INDEFINITE ] medico=doctor .
      not: è un > un @word-needed(è) / sono un / sei un @verb-agrees
    who-someone-is.2:
      say: S [ io=i ] | V sono=be+i@verb-agrees | C [ una=INDEFINITE ] studentessa=student:la_studentessa@form-matches-speaker .
      not: sono una > è una / essere una @verb-agrees / sono uno @article-agrees
    who-someone-is.3:
      say: S [ lui=he ] | V è=be@be-for-identity(essere) | C [ un=INDEFINITE ] insegnante=teacher .
      not: è un > un @word-needed(è) / sono un / sei un @verb-agrees
    who-someone-is.4:
      say: S [ noi=we ] | V siamo=be+we@verb-agrees | C vicini=neighbor+PLURAL@plural-form [ di=of casa=house ] .
      not: siamo vicini > sono vicini / siete vicini @verb-agrees / siamo vicino @plural-form
    who-someone-is.5:
      say: S [ tu=you ] | V sei=be+you@verb-agrees | C [ un'~=INDEFINITE+FEMININE@form-by-next-sound(un') ] artista=artist !
      not: sei > è / sono / essere @verb-agrees
    story.1:
      say: S Tom=tom e=and Mia=mia | V sono=be | C vicini=neighbor di=of casa=house .
    story.2:
      say: S Tom=tom | V cucina=cook | O un=INDEFINITE pesce=fish .
    story.3:
      say: S Mia=mia | V apre=open | O la=DEFINITE finestra=window .
    story.4:
      say: S un=INDEFINITE gatto=cat | V ruba=steal | O il=DEFINITE pesce=fish !
    story.5:
      say: S Tom=tom e=and Mia=mia | V ridono=laugh .
    story.6:
      say: V mangiano=eat+they | O il=DEFINITE pane=bread .
    story.7:
      say: T adesso=now | V sono=be+they | C amici=friend .
  questions:
    - Chi apre la finestra? | Mia. | Tom. | Il gatto.
    - Che cosa mangiano Tom e Mia? | Il pane. | Il pesce. | Le mele.

daily-life:
  title: Vita quotidiana
  patterns:
    saying-when:
      name: Dire quando
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first present-for-habit
      forms:
        - mattina → la mattina
        - domenica → la domenica
        - nove → alle nove
        - notte → di notte
    saying-where:
      name: Dire dove
      shape: S V P
      notes: place-after-verb place-marker(in) contraction(su,il)
      forms:
        - casa → a casa
        - ospedale → in ospedale
        - su + il → sul
        - a + il → al
  sentences:
    saying-when.1:
      say: S Nina=nina | V corre=run@present-for-habit | T la=DEFINITE>in@time-marker(la) mattina=morning .
      also: (S T) V
      not: la mattina > mattina la @word-before-noun(la) / il mattina @noun-gender(mattina,FEMININE) / in la mattina @word-not-needed(in)
    saying-when.2:
      say: T oggi=today | V lavoro=work+i@subject-in-verb .
      also: V T
      not: oggi > in oggi @word-not-needed(in) / su oggi @word-not-needed(su) / il oggi @word-not-needed(il)
    saying-when.3:
      say: S la=DEFINITE banca=bank | V apre=open | T alle=at+DEFINITE@time-marker(alle) nove=nine .
      also: T (S V) / S T V
      not: alle > a le @contraction(a,le) / in / al @time-marker(alle)
    saying-when.4:
      say: T la=DEFINITE>on@time-marker(la) domenica=sunday | V giochiamo=play+we | O a=at@verb-takes-preposition(giocare,a) calcio=soccer .
      also: V (O T)
      not: la domenica > sulla domenica / in domenica @time-marker(la) / il domenica @noun-gender(domenica,FEMININE)
    saying-when.5:
      say: S [ lui=he ] | V scrive=write | T di=of>at@time-marker(di) notte=night .
      also: (S T) V
      not: di notte > notte di @word-before-noun(di) / su notte / in notte @time-marker(di)
    saying-where.1:
      say: S Sara=sara | V lavora=work | P in=in@place-marker(in) [ un=INDEFINITE ] ospedale=hospital .
      not: in un ospedale > un ospedale in @word-before-noun(in) / un ospedale @word-needed(in) / di un ospedale @place-marker(in)
    saying-where.2:
      say: V abito=live:abitare+i | P vicino=near al=to+DEFINITE@contraction(a,il) fiume=river .
      not: al > a il @contraction(a,il) / del / dal @fixed-pair(vicino,a)
    saying-where.3:
      say: S le=DEFINITE chiavi=key | V sono=be | P sul=on+DEFINITE@contraction(su,il) tavolo=table .
      also: V P , S
      not: sul tavolo > su il tavolo @contraction(su,il) / tavolo sul @word-before-noun(sul) / sulla tavolo @noun-gender(tavolo,MASCULINE)
    saying-where.4:
      say: S il=DEFINITE gatto=cat | V dorme=sleep | P sotto=under@place-marker(sotto) il=DEFINITE letto=bed .
      also: P (V S)
      not: sotto il letto > il letto sotto @word-before-noun(sotto) / sotto di il letto @word-not-needed(di) / sotto la letto @noun-gender(letto,MASCULINE)
    saying-where.5:
      say: S [ noi=we ] | V siamo=be+we | P a=at@place-marker(a) casa=home .
      not: a casa > casa @word-needed(a) / su casa / al casa @fixed-expression(a_casa)
    story.1:
      say: S Omar=omar | V lavora=work | P in=in una=INDEFINITE scuola=school .
    story.2:
      say: T oggi=today | V si=REFLEXIVE sveglia=wake-up+he | Tb tardi=late-adv .
    story.3:
      say: V fa=do>eat+he | O colazione=breakfast | P sull'~=on+DEFINITE autobus=bus .
    story.4:
      say: T alle=at+DEFINITE otto=eight | V è=be+he | P in=in aula=classroom .
    story.5:
      say: L ma=but | S i=DEFINITE bambini=child | X non=not | P@pronoun-before-verb ci=there:ci | V sono=be .
    story.6:
      say: S Sara=sara | V chiama=call | T alle=at+DEFINITE nove=nine .
    story.7:
      say: X Omar=omar , | T oggi=today | V è=be | C festa=holiday:la_festa !
  questions:
    - Dove fa colazione Omar? | Sull'autobus. | A casa. | A scuola.
    - Quando chiama Sara? | Alle nove. | Alle otto. | Di notte.

yes-and-no:
  title: Sì e no
  patterns:
    saying-no:
      name: Dire di no
      shape:
        - non V O
        - S non V O
      notes: negation-with(non) negation-before-verb
      forms:
        - mangio → non mangio
        - siamo → non siamo
    yes-no-questions:
      name: Fare domande con risposta sì o no
      shape:
        - S V O ?
        - V O ?
      notes: question-by-intonation polite-you(lei)
      forms:
        - tu → parli inglese?
        - lei → parla inglese?
  sentences:
    saying-no.1:
      say: S [ io=i ] | X non=not@negation-with(non) | V mangio=eat+i | O carne=meat .
      not: non mangio > mangio non @negation-before-verb / no mangio @word-for-this-sense(non,no) / non mangiare @verb-agrees
    saying-no.2:
      say: S Mia=mia | X non=not@negation-with(non) | V beve=drink | O caffè=coffee .
      not: non beve > beve non @negation-before-verb / no beve @word-for-this-sense(non,no) / non bevo @verb-agrees
    saying-no.3:
      say: X scusi=sorry+POLITE , | Xb non=not@negation-with(non) | V capisco=understand+i .
      also: Xb V , X
      not: non capisco > capisco non @negation-before-verb / no capisco @word-for-this-sense(non,no) / non capire @verb-agrees
    saying-no.4:
      say: X non=not@negation-with(non) | V siamo=be+we | C turisti=tourist .
      not: non siamo turisti > siamo turisti non @negation-before-verb / no siamo turisti @word-for-this-sense(non,no) / non siamo turista @plural-form
    saying-no.5:
      say: S il=DEFINITE telefono=phone | X non=not@negation-with(non) | V è=be | P nella=in+DEFINITE@contraction(in,la) borsa=bag .
      also: X V P , S
      not: non è > no è @word-for-this-sense(non,no) / non @word-needed(è) / non sono @verb-agrees
    yes-no-questions.1:
      say: S [ lei=you:lei+POLITE@polite-you(lei) ] | V parla=speak+you@question-by-intonation | O inglese=english ?
      also: V (O S)
      not: parla > parli / parlare @verb-agrees / fa parla @word-not-needed(fa)
    yes-no-questions.2:
      say: V hai=have+you@question-by-intonation bisogno=need | O di=of aiuto=help-noun ?
      not: hai bisogno di > sei bisogno di @fixed-expression(avere_bisogno) / hai bisogno @verb-takes-preposition(avere_bisogno,di) / avete bisogno di @form-matches-listener
    yes-no-questions.3:
      say: S il=DEFINITE treno=train | V [ si=REFLEXIVE ] ferma=stop@question-by-intonation | P qui=here ?
      also:
        - V (P S) / P (S V)
        - S P V
      not: ferma > fermano / fermare / fermo @verb-agrees
    yes-no-questions.4:
      say: S Leo=leo | V è=be@question-by-intonation | P in=in albergo=hotel ?
      also: V P S
      not: è > sei / sono / essere @verb-agrees
    yes-no-questions.5:
      say: S [ loro=they ] | V sanno=know+they@question-by-intonation | O l'~=DEFINITE@form-by-next-sound(l') indirizzo=address ?
      also:
        - V O , S
        - V S O
      not: sanno > sa / sapere @verb-agrees / sono sanno @word-not-needed(sono)
    story.1:
      say: S il=DEFINITE gatto=cat | X non=not | V mangia=eat | L2 e=and | S2 il=DEFINITE signor_Silva=mr-silva | V2 chiama=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: S il=DEFINITE gatto=cat | V ha=have bisogno=need | O di=of una=INDEFINITE medicina=medicine ?
    story.3:
      say: X mi_dispiace=sorry:mi_dispiace , | Xb non=not | O lo=it:lo | V so=know+i .
    story.4:
      say: T la=DEFINITE>in sera=evening | S Sara=sara | V vede=see | O Tom=tom e=and il=DEFINITE gatto=cat | P in=in giardino=garden .
    story.5:
      say: X Tom=tom , | S tu=you | V dai_da_mangiare=feed | R al=to+DEFINITE gatto=cat ?
    story.6:
      say: X sì=yes , | L e=and | S anche=also Mia=mia | V dà_da_mangiare=feed | R al=to+DEFINITE gatto=cat .
    story.7:
      say: X signor_Silva=mr-silva , | S il=DEFINITE gatto=cat | Xb non=not | V ha=have bisogno=need | O di=of un=INDEFINITE medico=doctor !
  questions:
    - Dov'è il gatto quando Sara lo vede? | In giardino. | Sotto il letto. | Vicino al fiume.
    - Chi dà da mangiare al gatto? | Tom e Mia. | Sara e Omar. | Leo e Nina.

family:
  title: La famiglia
  patterns:
    having-something:
      name: Dire che cosa si ha
      shape:
        - S ha O
        - ho O
      notes: have-with(avere) stem-changes(avere)
      forms:
        - avere → io ho, tu hai, lui ha
        - avere → noi abbiamo, voi avete, loro hanno
    whose-it-is:
      name: Dire di chi è
      shape:
        - S è la mia …
        - S è il … di …
      notes: possessive-agrees possession-with(di) owner-after-thing
      forms:
        - il mio, la mia, i miei, le mie
        - la mia famiglia, mia madre
        - Sara → il marito di Sara
  sentences:
    having-something.1:
      say: S Tom=tom | V ha=have@have-with(avere) | O un=INDEFINITE cane=dog .
      not: ha > ho / hanno / avere @verb-agrees
    having-something.2:
      say: V ho=have+i@have-with(avere) | O un=INDEFINITE fratello_maggiore=older-brother .
      not: ho un > avere un @verb-agrees / ho una @article-agrees / ho uno @form-by-next-sound(un)
    having-something.3:
      say: S [ lei=you:lei+POLITE@polite-you(lei) ] | V ha=have+you@have-with(avere) | O figli=child:il_figlio+PLURAL ?
      also: V O , S
      not: ha > hai / hanno / avere @verb-agrees
    having-something.4:
      say: S [ loro=they ] | V hanno=have+they@have-with(avere) | O una=INDEFINITE figlia=daughter .
      not: hanno una > ha una / avete una @verb-agrees / hanno un @article-agrees
    having-something.5:
      say: X non=not | V abbiamo=have+we@have-with(avere) | O [ la=DEFINITE ] macchina=car .
      not: non abbiamo > abbiamo non @negation-before-verb / no abbiamo @word-for-this-sense(non,no) / non avere @verb-agrees
    whose-it-is.1:
      say: S questa=this | V è=be | C la=DEFINITE mia=my@possessive-agrees famiglia=family .
      also:
        - C V S / V S C
        - V C ~S
        - questa famiglia è la mia.
      not: la mia > mia @word-needed(la) / il mio @possessive-agrees / mia la @word-before-word(la,mia)
    whose-it-is.2:
      say: S Omar=omar | V è=be | C il=DEFINITE marito=husband di=of@possession-with(di) Sara=sara .
      also: C V S / V S C
      not: marito di Sara > Sara marito @owner-after-thing / marito Sara / marito da Sara @possession-with(di)
    whose-it-is.3:
      say: S questo=this | V è=be | C il=DEFINITE tuo=your@possessive-agrees ombrello=umbrella ?
      also:
        - V (S C) / C V S
        - V C ~S
        - è tuo questo ombrello?
        - questo ombrello è tuo?
        - questo ombrello è il tuo?
        - è il tuo, questo ombrello?
      not: il tuo > il tua / il tuoi @possessive-agrees / tuo il @word-before-word(il,tuo)
    whose-it-is.4:
      say: S sua=her@possessive-agrees madre=mother | V è=be | C infermiera=nurse@no-article .
      also: V C , S
      not: sua > suo / sue @possessive-agrees / lei @form-needed(POSSESSIVE)
    whose-it-is.5:
      say: S i=DEFINITE nostri=our@possessive-agrees genitori=parent | V hanno=have | O una=INDEFINITE fattoria=farm .
      not: i nostri > nostri @word-needed(i) / i nostro / i nostre @possessive-agrees
    story.1:
      say: S Mia=mia | V trova=find | O una=INDEFINITE foto=photo | P nel=in+DEFINITE libro=book del=of+DEFINITE signor_Silva=mr-silva .
    story.2:
      say: P nella=in+DEFINITE foto=photo | V c'è=exist>be | S@existing-thing-after-verb un=INDEFINITE giovane=young+man:il_giovane | Pb su=on una=INDEFINITE moto=motorcycle .
    story.3:
      say: S questo=this | V è=be | C suo=your:suo+POLITE figlio=son ?
    story.4:
      say: X no=no , | C quello=that | V sono=be | S@new-subject-last io=i !
    story.5:
      say: S la=DEFINITE moto=motorcycle | V è=be | P nel=in+DEFINITE mio=my garage=garage | L2 e=and | S2 io=i | V2 ho=have | O2 la=DEFINITE chiave=key .
      clauses: 2=main
    story.6:
      say: V ha=have+you+POLITE | O tempo=time | T oggi=today ?
    story.7:
      say: T nel=in+DEFINITE pomeriggio=afternoon | S i=DEFINITE vicini=neighbor | V vedono=see | O Mia=mia e=and il=DEFINITE signor_Silva=mr-silva | P sulla=on+DEFINITE moto=motorcycle !
  questions:
    - Dov'è la foto che trova Mia? | In un libro. | In una borsa. | In garage.
    - Chi è l'uomo nella foto? | Il signor Silva. | Il figlio del signor Silva. | Il marito di Sara.

at-home:
  title: A casa
  patterns:
    describing-things:
      name: Dire com'è qualcosa
      shape: S V C
      notes: adjective-agrees complement-after-verb
      forms:
        - piccolo, piccola → piccoli, piccole
        - bella → bellissima
    what-is-there:
      name: Dire che cosa c'è in un posto
      shape:
        - c'è S P
        - P c'è S
        - P ci sono S
      notes: existence-with(c'è) existing-thing-after-verb verb-agrees
      forms: c'è una tazza → ci sono due tazze
  sentences:
    describing-things.1:
      say: S la=DEFINITE cucina=kitchen | V è=be | C piccola=small+FEMININE@adjective-agrees .
      also: V C , S
      not: piccola > piccolo / piccole / piccoli @adjective-agrees
    describing-things.2:
      say: S l'~=DEFINITE acqua=water | V è=be | C fredda=cold+FEMININE@adjective-agrees .
      also: V C , S
      not: è fredda > è freddo @noun-gender(acqua,FEMININE) / è fredde @adjective-agrees / ha fredda @word-for-this-sense(è,ha)
    describing-things.3:
      say: S la=DEFINITE sua=your:suo+POLITE casa=house | V è=be | C bellissima=beautiful+very@adjective-agrees !
      also:
        - V C S
        - casa sua è bellissima!
        - è bellissima casa sua!
      not: bellissima > bellissimo / bellissime / bellissimi @adjective-agrees
    describing-things.4:
      say: S gli=DEFINITE@form-by-next-sound(gli) asciugamani=towel | V sono=be | C puliti=clean+PLURAL@adjective-agrees ?
      also: V C S
      not: puliti > pulito / pulite / pulita @adjective-agrees
    describing-things.5:
      say: V sono=be+i | C molto=very@word-never-changes(molto) stanca=tired+FEMININE@form-matches-speaker .
      not: molto stanca > molto stanco @form-matches-speaker / molta stanca @word-never-changes(molto) / molto stanche @adjective-agrees
    what-is-there.1:
      say: V c'è=exist@existence-with(c'è) | S@existing-thing-after-verb un=INDEFINITE albero=tree | P in=in giardino=garden .
      also: (P V) S
      not: c'è > ci sono @verb-agrees / ci / ci ha @existence-with(c'è)
    what-is-there.2:
      say: P sulla=on+DEFINITE mensola=shelf | V ci=exist+PART sono=exist@existence-with(ci_sono) | S@existing-thing-after-verb [ delle=INDEFINITE+PLURAL ] tazze=cup .
      also: V (S P)
      not: ci sono > c'è @verb-agrees / sono ci @word-before-word(ci,sono) / ci hanno @existence-with(ci_sono)
    what-is-there.3:
      say: V c'è=exist@existence-with(c'è) | S@existing-thing-after-verb una=INDEFINITE doccia=shower | P in=in bagno=bathroom ?
      also: (P V) S
      not: c'è > ci sono @verb-agrees / ci / ci ha @existence-with(c'è)
    what-is-there.4:
      say: X non=not | V c'è=exist@absence-with(non_c'è) | S@existing-thing-after-verb latte=milk | P in=in frigo=fridge .
      also: P X V S
      not: non c'è > c'è non @negation-before-verb / c'è no @absence-with(non_c'è) / non ci sono @verb-agrees
    what-is-there.5:
      say: V c'è=exist@existence-with(c'è) | S@existing-thing-after-verb un=INDEFINITE topo=mouse | P nella=in+DEFINITE mia=my stanza=room !
      also: (P V) S
    story.1:
      say: S l'~=DEFINITE appartamento=apartment di=of Mia=mia | V è=be | C carino=nice , | L2 ma=but | X2 non=not | V2 ci=exist+PART sono=exist | S2@existing-thing-after-verb sedie=chair .
      clauses: 2=main
    story.2:
      say: T oggi=today | V è=be | C il=DEFINITE suo=her compleanno=birthday | L2 e=and | S2 lei=she | V2 è=be | C2 sola=alone .
      clauses: 2=main
    story.3:
      say: T la=DEFINITE>in sera=evening | V sente=hear+she | O un=INDEFINITE rumore=noise .
    story.4:
      say: V c'è=exist | S@existing-thing-after-verb gente=people | P alla=at+DEFINITE porta=door !
    story.5:
      say: V sono=be+they | C i=DEFINITE suoi=her vicini=neighbor .
    story.6:
      say: S Tom=tom | V porta=bring | O una=INDEFINITE torta=cake | L2 e=and | S2 ognuno=everyone:ognuno | V2 porta=bring | O2 una=INDEFINITE sedia=chair .
      clauses: 2=main
    story.7:
      say: T adesso=now | S l'~=DEFINITE appartamento=apartment | V è=be | C pieno=full | L2 e=and | S2 Mia=mia | V2 è=be | C2 felice=happy .
      clauses: 2=main
  questions:
    - Chi c'è alla porta? | I vicini di Mia. | I genitori di Mia. | Il fratello maggiore di Mia.
    - Che cosa porta ognuno? | Una sedia. | Una tazza. | Un libro.

food:
  title: A tavola
  patterns:
    liking-things:
      name: Dire che cosa piace
      shape:
        - E piace S
        - E piacciono S
      notes: liked-thing-is-subject(piacere) experiencer-first verb-agrees
      forms:
        - mi, ti, gli, le, ci, vi piace
        - a Mia piace il gelato → a Mia piacciono le mele
    wanting-and-ordering:
      name: Volere e ordinare
      shape:
        - voglio O
        - vorrei O , per favore
      notes: want-with(volere) request-with(vorrei)
      forms:
        - volere → voglio, vuoi, vuole
        - voglio → vorrei
        - vogliamo → vorremmo
  sentences:
    liking-things.1:
      say: E mi=i:mi+DATIVE | V piace=like@liked-thing-is-subject(piacere) | S il=DEFINITE@definite-for-general cioccolato=chocolate .
      also: S E V
      not: mi piace > io piaccio / mi piaccio / io piace @liked-thing-is-subject(piacere)
    liking-things.2:
      say: E ti=you:ti+DATIVE | V piace=like@liked-thing-is-subject(piacere) | S il=DEFINITE formaggio=cheese ?
      also: S E V
      not: ti piace > tu piaci / ti piaci @liked-thing-is-subject(piacere) / piace ti @pronoun-before-verb
    liking-things.3:
      say: E a=to mia=my figlia=daughter | X non=not | V piacciono=like@liked-thing-is-subject(piacere) | S le=DEFINITE verdure=vegetable .
      also:
        - S (E X-V) / E S X V
        - X V E S
      not: a mia figlia non piacciono > mia figlia non piace @liked-thing-is-subject(piacere) / a mia figlia non piace @verb-agrees / mia figlia non piacciono @word-needed(a)
    liking-things.4:
      say: E ci=we:ci+DATIVE | V piace=like@liked-thing-is-subject(piacere) | S questo=this ristorante=restaurant .
      also: S E V
      not: ci piace > noi piacciamo / ci piacciamo @liked-thing-is-subject(piacere) / ci piacciono @verb-agrees
    liking-things.5:
      say: E ai=to+DEFINITE bambini=child | V piace=like>love@liked-thing-is-subject(piacere) | M molto=much | S il=DEFINITE gelato=ice-cream .
      also:
        - S (E V-M) / E S V M
        - V M E S
      not: ai bambini piace > i bambini piacciono / ai bambini piacciono @liked-thing-is-subject(piacere) / i bambini piace @word-needed(a)
    wanting-and-ordering.1:
      say: V voglio=want+i@want-with(volere) | O un=INDEFINITE panino=sandwich .
      not: voglio > volo @stem-changes(volere) / volere @verb-agrees / voglio di @verb-takes-direct-object(volere)
    wanting-and-ordering.2:
      say: V vuole=want+you+POLITE@polite-you(vuole) | O [ dello=PARTITIVE@partitive-amount(dello) ] zucchero=sugar ?
      not: vuole dello > vuoi dello @form-matches-listener / vuole del @form-by-next-sound(dello) / volere dello @verb-agrees
    wanting-and-ordering.3:
      say: S [ lei=she ] | X non=not | V vuole=want@want-with(volere) | O [ il=DEFINITE ] riso=rice .
      not: non vuole > non voglio / non vuoi @verb-agrees / vuole non @negation-before-verb
    wanting-and-ordering.4:
      say: V vorrei=want+i+CONDITIONAL@request-with(vorrei) | O un'~=INDEFINITE insalata=salad , | X [ per_favore=please ] .
      also: X , V O / V , X , O
      not: vorrei > mi vorrei @word-not-needed(mi) / vorrei di @verb-takes-direct-object(volere) / volere @verb-agrees
    wanting-and-ordering.5:
      say: V vorremmo=want+we+CONDITIONAL@request-with(vorremmo) | O [ del=PARTITIVE@partitive-amount(del) ] succo=juice , | X [ per_favore=please ] .
      also: X , V O / V , X , O
    story.1:
      say: S Sara=sara | V ha=have>be | O fame=hunger>hungry | L2 e=and | V2 vuole=want | O2 una=INDEFINITE zuppa=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V cucina=cook , | L2 ma=but | S2 la=DEFINITE sua=his zuppa=soup | V2 è=be | C2 molto=very salata=salty .
      clauses: 2=main
    story.3:
      say: E ti=you:ti | V piace=like | S la=DEFINITE mia=my zuppa=soup ?
    story.4:
      say: E mi=i:mi | V piace=like | S la=DEFINITE scodella=bowl .
    story.5:
      say: S Omar=omar | V assaggia=taste-verb | O la=DEFINITE zuppa=soup | L2 e=and | V2 chiama=call | O2 un=INDEFINITE ristorante=restaurant .
      clauses: 2=main
    story.6:
      say: V vorremmo=want+we+CONDITIONAL | O una=INDEFINITE pizza=pizza , | X per_favore=please .
    story.7:
      say: S il=DEFINITE cameriere=waiter | V conosce=know:conoscere | T già=already | O il=DEFINITE loro=their indirizzo=address .
  questions:
    - Che cosa piace a Sara? | La scodella. | La zuppa. | Il pane.
    - Che cosa ordina Omar? | Una pizza. | Un'insalata. | Del riso.

shopping:
  title: Fare acquisti
  patterns:
    what-kind:
      name: Dire di che tipo
      shape: S V O
      notes: adjective-after-noun adjective-agrees
      forms:
        - un vestito bianco, una camicia bianca
        - vestiti nuovi, scarpe nuove
        - buono → un buon prezzo
    counting-and-amounts:
      name: Numeri e quantità
      shape:
        - S V tre …
        - S V un po' di …
      notes: plural-form word-before-noun(tre)
      forms:
        - un pomodoro → tre pomodori
        - una bottiglia → due bottiglie
        - un uovo → sei uova
  sentences:
    what-kind.1:
      say: V voglio=want+i | O una=INDEFINITE camicia=shirt bianca=white@adjective-after-noun .
      not: una camicia bianca > bianca una camicia @adjective-after-noun / una camicia bianco / una camicia bianche @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V ha=have bisogno=need | O di=of scarpe=shoe nuove=new@adjective-agrees .
      also: Nina ha bisogno di nuove scarpe.
      not: nuove > nuovo / nuova / nuovi @adjective-agrees
    what-kind.3:
      say: V ha=have+you+POLITE | O una=INDEFINITE scatola=box grande=big@adjective-after-noun ?
      also: ha una grande scatola?
      not: una scatola grande > una scatola grandi @adjective-agrees / un scatola grande @article-agrees / scatola grande una @word-before-noun(una)
    what-kind.4:
      say: E le=she:le+DATIVE | V piace=like | S il=DEFINITE vestito=dress rosso=red@adjective-after-noun .
      also: S E V
      not: rosso > rossa / rossi / rosse @adjective-agrees
    what-kind.5:
      say: S [ questo=this>that ] | V è=be | C un=INDEFINITE buon=good@word-before-noun(buon) prezzo=price .
      also: V C , S
      not: buon prezzo > prezzo buon @word-before-noun(buon) / buona prezzo / buoni prezzo @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V compra=buy | O tre=three pomodori=tomato+PLURAL@plural-form .
      not: tre pomodori > tre pomodoro @plural-form / pomodori tre @word-before-noun(tre) / tre di pomodori @word-not-needed(di)
    counting-and-amounts.2:
      say: V abbiamo=have+we bisogno=need | O di=of sei=six uova=egg+PLURAL@form-of-word(uovo,uova) .
      not: sei uova > sei uovo @plural-form / sei uovi @form-of-word(uovo,uova) / uova sei @word-before-noun(sei)
    counting-and-amounts.3:
      say: V vorrei=want+i+CONDITIONAL | O due=two bottiglie=bottle+PLURAL@plural-form d'~=of@form-by-next-sound(d') acqua=water .
      not: bottiglie d'~ acqua > bottiglia d'~ acqua @plural-form / bottiglie acqua / acqua bottiglie @word-needed(d')
    counting-and-amounts.4:
      say: P in=in questa=this strada=street | V ci=exist+PART sono=exist | S@existing-thing-after-verb molti=many@word-agrees-with(molti,negozi) negozi=store+PLURAL .
      also: V (S P)
      not: molti > molto / molte @word-agrees-with(molti,negozi) / molti di @word-not-needed(di)
    counting-and-amounts.5:
      say: V ho=have+i | O un_po'=a-little di=of@fixed-pair(un_po',di) soldi=money .
      not: un_po' di soldi > un_po' soldi / un_po' da soldi @fixed-pair(un_po',di) / di un_po' soldi @word-before-word(un_po',di)
    story.1:
      say: S Leo=leo | V vuole=want | O un=INDEFINITE cappotto=coat nuovo=new .
    story.2:
      say: S lui=he e=and Mia=mia | V sono=be | P in=in un=INDEFINITE negozio=store caro=expensive:caro .
    story.3:
      say: S Leo=leo | V prova=try-on | O cinque=five cappotti=coat neri=black e=and quattro=four cappotti=coat blu=blue .
    story.4:
      say: S questi=this cappotti=coat | X non=not | E gli=he:gli+DATIVE | V piacciono=like .
    story.5:
      say: T poi=then | V vede=see+he | O un=INDEFINITE cappotto=coat marrone=brown | P su=on una=INDEFINITE sedia=chair .
    story.6:
      say: V voglio=want+i | O questo=this bel=beautiful cappotto=coat !
    story.7:
      say: X Leo=leo , | S quello=that | V è=be | C il=DEFINITE tuo=your vecchio=old cappotto=coat .
  questions:
    - Quanti cappotti neri prova Leo? | Cinque. | Quattro. | Due.
    - Quale cappotto piace a Leo? | Il suo vecchio cappotto. | Un cappotto blu. | Il cappotto di Mia.

getting-to-know-you:
  title: Fare conoscenza
  patterns:
    asking-what-who:
      name: Chiedere che cosa e chi
      shape:
        - che cosa V S ?
        - chi V O ?
      notes: question-word-first verb-after-question-word
      forms:
        - che cosa? = cosa?
        - come ti chiami? → come si chiama?
    asking-where-when:
      name: Chiedere dove e quando
      shape:
        - dove V S ?
        - quando V S ?
      notes: question-word-first verb-after-question-word subject-after-verb
      forms: dove + è → dov'è
  sentences:
    asking-what-who.1:
      say: O che_cosa=what@question-word-first | V studi=study+you ?
      not: che_cosa studi > che_cosa studiare @verb-agrees / che_cosa fai studi @word-not-needed(fai) / che_cosa studiate @form-matches-listener
    asking-what-who.2:
      say: S [ lei=you:lei+POLITE@polite-you(lei) ] | C@question-word-before-verb come=how>what | V si=REFLEXIVE@reflexive-verb(si) chiama=call-name:chiamarsi>name+your ?
      also: C V S
      not: come si chiama > come ti chiami @form-matches-listener / come chiama @reflexive-verb(si) / che_cosa si chiama @word-for-this-sense(come,che_cosa)
    asking-what-who.3:
      say: C chi=who@question-word-first | V è=be | S quella=that donna=woman alta=tall ?
      also: S , C V
      not: chi è quella donna alta > chi quella donna alta è @verb-after-question-word / chi quella donna alta @word-needed(è) / chi sono quella donna alta @verb-agrees
    asking-what-who.4:
      say: O che_cosa=what@question-word-first | V significa=mean | S questa=this parola=word ?
      also: S O V
      not: significa questa parola > questa parola significa @verb-after-question-word / significano questa parola / significare questa parola @verb-agrees
    asking-what-who.5:
      say: S chi=who@question-word-first | V ha=have | O una=INDEFINITE domanda=question ?
      not: chi ha > che ha @word-for-this-sense(chi,che) / chi hanno / chi avere @verb-agrees
    asking-where-when.1:
      say: P dove=where@question-word-first | V abiti=live:abitare+you ?
      not: dove abiti > in dove abiti @word-not-needed(in) / dove fai abiti @word-not-needed(fai) / dove sei abiti @word-not-needed(sei)
    asking-where-when.2:
      say: T quando=when@question-word-first | V inizia=start | S la=DEFINITE festa=party ?
      also: S T V
      not: inizia la festa > la festa inizia @verb-after-question-word / inizia il festa @article-agrees / fa inizia la festa @word-not-needed(fa)
    asking-where-when.3:
      say: P dov'~=where@form-by-next-sound(dov') | V è=be | S il=DEFINITE bagno=restroom ?
      also: S P V
    asking-where-when.4:
      say: T quando=when@question-word-first | V chiude=close | S la=DEFINITE biblioteca=library ?
      also: S T V
      not: quando chiude la biblioteca > quando la biblioteca chiude @verb-after-question-word / a quando chiude la biblioteca @word-not-needed(a) / quando è chiude la biblioteca @word-not-needed(è)
    asking-where-when.5:
      say: P dove=where@question-word-first | V sono=be | S i=DEFINITE nostri=our ospiti=guest ?
      also: S P V
      not: sono i nostri ospiti > i nostri ospiti sono @verb-after-question-word / è i nostri ospiti @verb-agrees / sono nostri i ospiti @word-before-word(i,nostri)
    story.1:
      say: P in=in treno=train | S Leo=leo | V parla=talk | M con=with una=INDEFINITE donna=woman .
    story.2:
      say: P dove=where | V lavora=work+you+POLITE ?
    story.3:
      say: V lavoro=work+i | P in=in un=INDEFINITE ufficio=office | Pb vicino=near al=to+DEFINITE vecchio=old ponte=bridge .
    story.4:
      say: S anche=also la=DEFINITE mia=my sorella_minore=younger-sister | V lavora=work | P lì=there , | L2 e=and | S2 la=DEFINITE sua=her responsabile=boss:la_responsabile | V2 è=be | C2 molto=very severa=strict !
      clauses: 2=main
    story.5:
      say: C come=how>what | V si=REFLEXIVE chiama=call-name:chiamarsi>name | S sua=your:suo+POLITE sorella=younger-sister:la_sorella ?
    story.6:
      say: V si=REFLEXIVE chiama=call-name:chiamarsi>name+her | C Mia=mia .
    story.7:
      say: C la=DEFINITE sua=her responsabile=boss:la_responsabile molto=very severa=strict | V sono=be | S@new-subject-last io=i .
  questions:
    - Dov'è l'ufficio? | Vicino al ponte. | Vicino alla biblioteca. | Vicino all'albergo.
    - Chi è la donna sul treno? | La responsabile di Mia. | La dottoressa di Mia. | La vicina di Mia.

in-town:
  title: In città
  patterns:
    going-and-coming:
      name: Dire dove si va e da dove si viene
      shape:
        - S va a P
        - S viene da P
      notes: destination-marker(a) source-marker(da) contraction(a,il)
      forms:
        - a + il, la, l' → al, alla, all'
        - da + il, la, l' → dal, dalla, dall'
        - andare → vado, vai, va, andiamo
    giving-instructions:
      name: Dare istruzioni
      shape:
        - V O
        - non V O
      notes: command-form form-matches-listener negative-command-with(non)
      forms:
        - guardare → (tu) guarda, (lei) guardi, (voi) guardate
        - aprire → (tu) apri, (lei) apra, (voi) aprite
        - (tu) guarda → non guardare
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V va=go | P al=to+DEFINITE@destination-marker(a) mercato=market .
      not: al > a il @contraction(a,il) / il @word-needed(a) / alla @noun-gender(mercato,MASCULINE)
    going-and-coming.2:
      say: S questo=this treno=train | V viene=come | P da=from@source-marker(da) Parigi=paris .
      also: V P , S
      not: da Parigi > di Parigi / Parigi @source-marker(da) / Parigi da @word-before-noun(da)
    going-and-coming.3:
      say: S questo=this autobus=bus | V va=go | P all'~=to+DEFINITE@destination-marker(a) aeroporto=airport ?
      also: V P S
      not: all'~ > al / allo @form-by-next-sound(all') / l'~ @word-needed(a)
    going-and-coming.4:
      say: T il=DEFINITE>on sabato=saturday | V andiamo=go+we | P in=in>to@destination-marker(in) spiaggia=beach .
      also: V (P T)
    going-and-coming.5:
      say: V vado=go+i>walk+i | M a_piedi=foot>walk@fixed-expression(a_piedi) | P dalla=from+DEFINITE@source-marker(da) stazione=station | Pb all'~=to+DEFINITE@destination-marker(a) ufficio=office .
      also: V (M P Pb) / P Pb V M / P V (M Pb)
      not: dalla > da la @contraction(da,la) / dal @noun-gender(stazione,FEMININE) / la @source-marker(da)
    giving-instructions.1:
      say: V apra=open+IMPERATIVE+POLITE@command-form | O la=DEFINITE porta=door , | X [ per_favore=please ] .
      also: X , V O / V , X , O
      not: apra > apri @form-matches-listener / aperto / aprendo @command-form
    giving-instructions.2:
      say: V giri=turn+IMPERATIVE+POLITE@command-form | P a_destra=right-direction | Pb all'~=at+DEFINITE angolo=corner .
      also: (Pb V) P
      not: giri > girate @form-matches-listener / girato / girando @command-form
    giving-instructions.3:
      say: V guarda=look+IMPERATIVE@command-form | O la=DEFINITE cartina=map .
      not: guarda > guardi / guardate @form-matches-listener / guarda a @verb-takes-direct-object(guardare)
    giving-instructions.4:
      say: X non=not@negative-command-with(non) | V dimenticare=forget+IMPERATIVE@form-needed(INFINITIVE) | O il=DEFINITE biglietto=ticket !
      not: non dimenticare > non dimentica @form-needed(INFINITIVE) / dimenticare non @negation-before-verb / no dimenticare @negative-command-with(non)
    giving-instructions.5:
      say: V aspettate=wait+IMPERATIVE+PLURAL@form-matches-listener | P qui=here , | X [ per_favore=please ] .
      also: X , V P / V , X , P
      not: aspettate > aspetta / aspetti @form-matches-listener / aspettato @command-form
    story.1:
      say: S Mia=mia | V va=go | P al=to+DEFINITE parco=park | M con=with il=DEFINITE cane=dog di=of Tom=tom .
    story.2:
      say: V dimentica=forget+she | O la=DEFINITE strada=way-route di=of casa=home | L2 e=and | V2 chiama=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: X non=not | V preoccuparti=worry+IMPERATIVE , | V2 segui=follow+IMPERATIVE | O2 il=DEFINITE cane=dog .
      clauses: 2=main
    story.4:
      say: S il=DEFINITE cane=dog | V corre=run | P dal=from+DEFINITE parco=park | Pb al=to+DEFINITE mercato=market .
    story.5:
      say: P lì=there | S il=DEFINITE cane=dog | V si=REFLEXIVE siede=sit:sedersi | L2 e=and | V2 guarda=look | O2 un=INDEFINITE grande=big osso=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V aspetta=wait | T dieci=ten minuti=minute | L2 e=and | T2 poi=then | V2 compra=buy | O2 l'~=DEFINITE osso=bone .
      clauses: 2=main
    story.7:
      say: T adesso=now | S il=DEFINITE cane=dog | V ricorda=remember | O la=DEFINITE strada=way-route di=of casa=home !
  questions:
    - Dove corre il cane? | Al mercato. | Alla stazione. | In spiaggia.
    - Che cosa compra Mia? | Un osso. | Una cartina. | Un biglietto.

free-time:
  title: Tempo libero
  patterns:
    being-able:
      name: Dire che cosa si sa o si può fare
      shape:
        - so Vb
        - posso Vb
      notes: skill-or-possibility(sapere,potere) one-verb-changes
      forms:
        - sapere → so, sai, sa, sappiamo
        - potere → posso, puoi, può, possiamo
    how-often:
      name: Dire quanto spesso
      shape:
        - S V spesso
        - S V sempre O
        - a volte V O
      notes: frequency-after-verb present-for-habit
      forms:
        - giorno → ogni giorno
        - settimana → una volta alla settimana
  sentences:
    being-able.1:
      say: V so=know+i>can+i@skill-or-possibility(sapere,potere) | Vb nuotare=swim+INFINITIVE .
      not: nuotare > nuoto @one-verb-changes / a nuotare @word-not-needed(a) / nuotando @verb-form-after(sapere,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V sa=know>can@ability-with(sapere) | Vb suonare=play-music+INFINITIVE@word-for-this-sense(suonare,giocare) | O la=DEFINITE chitarra=guitar .
      not: suonare > suona @one-verb-changes / giocare @word-for-this-sense(suonare,giocare) / a suonare @word-not-needed(a)
    being-able.3:
      say: V sai=know+you>can+you@ability-with(sapere) | Vb ballare=dance+INFINITIVE ?
      not: sai ballare > sai balli @one-verb-changes / conosci ballare @word-for-this-sense(sapere,conoscere) / sai a ballare @word-not-needed(a)
    being-able.4:
      say: S mio=my padre=father | X non=not | V sa=know>can@ability-with(sapere) | Vb cantare=sing+INFINITIVE .
      not: sa cantare > sa canta @one-verb-changes / conosce cantare @word-for-this-sense(sapere,conoscere) / so cantare @verb-agrees
    being-able.5:
      say: V possiamo=can+we@skill-or-possibility(sapere,potere) | Vb venire=come+INFINITIVE | T domani=tomorrow .
      also: T V Vb
      not: possiamo venire > sappiamo venire @skill-or-possibility(sapere,potere) / possiamo veniamo @one-verb-changes / possiamo di venire @word-not-needed(di)
    how-often.1:
      say: S Leo=leo | V viaggia=travel@present-for-habit | T spesso=often@frequency-after-verb .
      also: (S T) V
      not: viaggia spesso > viaggia spessa @word-never-changes(spesso) / viaggiare spesso @verb-agrees / viaggia a spesso @word-not-needed(a)
    how-often.2:
      say: V leggo=read+i | T ogni=every@word-never-changes(ogni) giorno=day .
      also: T V
      not: ogni giorno > ogni giorni @number-takes-form(ogni,SINGULAR) / giorno ogni @word-before-noun(ogni) / ogni il giorno @word-not-needed(il)
    how-often.3:
      say: T a_volte=sometimes@fixed-expression(a_volte) | V guardiamo=watch+we | O vecchi=old film=movie .
      also:
        - V (T O)
        - a volte guardiamo film vecchi.
        - guardiamo a volte film vecchi.
        - guardiamo film vecchi, a volte.
    how-often.4:
      say: S [ lei=she ] | V ascolta=listen | T sempre=always@frequency-after-verb | O [ la=DEFINITE ] musica=music | P in=in macchina=car .
      also: (S P) V T O / S V O T P
      not: ascolta sempre > sempre ascolta @frequency-after-verb / ascolta sempre a @verb-takes-direct-object(ascoltare) / ascolto sempre @verb-agrees
    how-often.5:
      say: V giocano=play+they | O a=at tennis=tennis | T una_volta=once alla=at+DEFINITE>every@fixed-expression(una_volta_alla_settimana) settimana=week .
      also: (T V) O
      not: alla > una / della / sulla @fixed-expression(una_volta_alla_settimana)
    story.1:
      say: S Nina=nina | V va=go | T spesso=often | P al=to+DEFINITE fiume=river , | L2 ma=but | X2 non=not | V2 sa=know>can+she | V2b nuotare=swim .
      clauses: 2=main
    story.2:
      say: S il=DEFINITE signor_Silva=mr-silva | V nuota=swim | P lì=there | T ogni=every mattina=morning .
    story.3:
      say: R mi=i:mi | V può=can+you+POLITE | Vb insegnare=teach ?
    story.4:
      say: "X sì=yes , | L ma=but | S anch'~=also io=i | V ho=have bisogno=need | O di=of aiuto=help-noun : | X2 non=not | V2 so=know+i>can+i | V2b mandare=send | O2 le=DEFINITE foto=photo ."
      clauses: 2=main
    story.5:
      say: V si=REFLEXIVE esercitano=practice-verb+they | M insieme=together | T ogni=every sabato=saturday .
    story.6:
      say: T adesso=now | S Nina=nina | V sa=know>can | Vb nuotare=swim .
    story.7:
      say: L e=and | S il=DEFINITE signor_Silva=mr-silva | V manda=send | T ogni=every giorno=day | O venti=twenty foto=photo del=of+DEFINITE suo=his gatto=cat !
  questions:
    - Ogni quanto si esercitano insieme Nina e il signor Silva? | Ogni sabato. | Ogni mattina. | Ogni domenica.
    - Che cosa c'è nelle foto del signor Silva? | Il suo gatto. | Il suo giardino. | Il fiume.
