first-sentences:
  title: Primele propoziții
  patterns:
    who-does-what:
      name: Cine ce face
      shape:
        - S V O
        - V O
      notes: object-after-verb verb-agrees subject-in-verb
      forms:
        - eu → cumpăr
        - el, ea → cumpără
        - noi → cumpărăm
    who-someone-is:
      name: Cine este cineva
      shape:
        - S V C
        - V C
      notes: be-for-identity(a_fi) no-article subject-in-verb
      forms:
        - eu sunt, tu ești, el este
        - noi suntem, voi sunteți, ei sunt
  sentences:
    who-does-what.1:
      say: S Mia=mia | V bea=drink@verb-agrees | O ceai=tea .
      not: bea > beau / bei / bem @verb-agrees
    who-does-what.2:
      say: S [ eu=i ] | V vorbesc=speak@verb-agrees | O engleză=english .
      not: vorbesc > vorbește / vorbești / vorbim @verb-agrees
      notes: subject-in-verb
    who-does-what.3:
      say: V avem=have+we>need@verb-agrees nevoie=need | O de=of@verb-takes-preposition(a_avea_nevoie,de) [ un=INDEFINITE ] taxi=taxi .
      not: de un taxi > un taxi @verb-takes-preposition(a_avea_nevoie,de) / de taxi un @word-before-noun(un) / de o taxi @article-agrees
      notes: subject-in-verb
    who-does-what.4:
      say: S Omar=omar | V cumpără=buy@verb-agrees | O pâine=bread .
      not: cumpără > cumpăr / cumperi / cumpărăm @verb-agrees
    who-does-what.5:
      say: S copiii=child+PLURAL+DEFINITE@definite-ending | V mănâncă=eat@verb-agrees | O mere=apple+PLURAL .
      not: mănâncă > mănânc / mănânci / mâncăm @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V este=be@be-for-identity(este) | C medic=doctor@no-article .
      not: este medic > medic @word-needed(este) / sunt medic / ești medic @verb-agrees
    who-someone-is.2:
      say: S [ eu=i ] | V sunt=be@verb-agrees | C studentă=student+FEMININE@form-matches-speaker .
      not: sunt studentă > este studentă / ești studentă @verb-agrees / studentă @word-needed(sunt)
    who-someone-is.3:
      say: S [ el=he ] | V este=be@be-for-identity(este) | C profesor=teacher@no-article .
      not: este profesor > sunt profesor / ești profesor @verb-agrees / profesor @word-needed(este)
    who-someone-is.4:
      say: S [ noi=we ] | V suntem=be@verb-agrees | C vecini=neighbor+PLURAL@plural-form .
      not: suntem vecini > sunt vecini / este vecini @verb-agrees / suntem vecin @plural-form
    who-someone-is.5:
      say: S [ tu=you ] | V ești=be@verb-agrees | C [ o=INDEFINITE ] artistă=artist+FEMININE !
      not: ești o > este o / sunt o @verb-agrees / ești un @article-agrees
    story.1:
      say: S Tom=tom și=and Mia=mia | V sunt=be | C vecini=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V gătește=cook | O un=INDEFINITE pește=fish .
    story.3:
      say: S Mia=mia | V deschide=open | O fereastra=window+DEFINITE .
    story.4:
      say: S o=INDEFINITE pisică=cat | V fură=steal | O peștele=fish+DEFINITE !
    story.5:
      say: S Tom=tom și=and Mia=mia | V râd=laugh .
    story.6:
      say: S ei=they | V mănâncă=eat | O pâine=bread .
    story.7:
      say: T acum=now | V sunt=be+they | C prieteni=friend+PLURAL .
  questions:
    - Cine deschide fereastra? | Mia. | Tom. | Pisica.
    - Ce mănâncă Tom și Mia? | Pâine. | Pește. | Mere.

daily-life:
  title: Viața de zi cu zi
  patterns:
    saying-when:
      name: Când se întâmplă
      shape:
        - S V T
        - T V
      notes: time-after-verb time-first time-marker(la)
      forms:
        - dimineață → dimineața
        - noapte → noaptea
        - duminică → duminica
        - nouă → la ora nouă
    saying-where:
      name: Unde se întâmplă
      shape: S V P
      notes: place-after-verb place-marker(la)
      forms:
        - masa → pe masă
        - patul → sub pat
        - râul → lângă râu
  sentences:
    saying-when.1:
      say: S Nina=nina | V aleargă=run | T dimineața=morning+DEFINITE@form-of-word(dimineață,dimineața) .
      also: T S V / S T V / T V S
      not: dimineața > în dimineața @word-not-needed(în) / la dimineața @word-not-needed(la) / pe dimineața @word-not-needed(pe)
    saying-when.2:
      say: T azi=today | V lucrez=work+i .
      also: V T
      not: azi > în azi @word-not-needed(în) / la azi @word-not-needed(la) / un azi @word-not-needed(un)
      notes: subject-in-verb
    saying-when.3:
      say: S banca=bank+DEFINITE | V [ se=REFLEXIVE ] deschide=open | T la=at@time-marker(la) [ ora=oclock ] nouă=nine .
      also: T (S V) / S T V / V S T
      not: la ora nouă > în ora nouă / pe ora nouă @time-marker(la) / la nouă ora @word-before-word(ora,nouă)
    saying-when.4:
      say: T duminica=sunday+DEFINITE@form-of-word(duminică,duminica) | V jucăm=play+we | O fotbal=soccer .
      also:
        - V (O T)
        - O V T
      not: duminica > pe duminica @word-not-needed(pe) / la duminica @word-not-needed(la) / în duminica @word-not-needed(în)
    saying-when.5:
      say: S [ el=he ] | V scrie=write | T noaptea=night+DEFINITE@form-of-word(noapte,noaptea) .
      also:
        - (S T) V
        - T V S
    saying-where.1:
      say: S Sara=sara | V lucrează=work | P la=at@place-marker(la) [ un=INDEFINITE ] spital=hospital .
      also: P V S
      not: la un spital > un spital @word-needed(la) / un spital la @word-before-noun(la) / la o spital @article-agrees
    saying-where.2:
      say: V locuiesc=live+i | P lângă=next-to>near@place-marker(lângă) râu=river .
      also: P V
      not: lângă râu > râu lângă @word-before-noun(lângă) / lângă de râu @word-not-needed(de) / lângă la râu @word-not-needed(la)
    saying-where.3:
      say: S cheile=key+PLURAL+DEFINITE | V sunt=be | P pe=on@place-marker(pe) masă=table .
      also: P V S
      not: sunt pe masă > sunt masă pe @word-before-noun(pe) / este pe masă @verb-agrees / sunt masă @word-needed(pe)
    saying-where.4:
      say: S pisica=cat+DEFINITE | V doarme=sleep | P sub=under@place-marker(sub) pat=bed .
      also: P V S
      not: sub pat > pat sub @word-before-noun(sub) / sub de pat @word-not-needed(de) / sub la pat @word-not-needed(la)
    saying-where.5:
      say: S [ noi=we ] | V suntem=be | P acasă=at+home:acasă .
      also: S P V
    story.1:
      say: S Omar=omar | V lucrează=work | P la=at o=INDEFINITE școală=school .
    story.2:
      say: T azi=today | V se=REFLEXIVE trezește=wake-up+he | Tb târziu=late-adv .
    story.3:
      say: V ia=take+he>eat | O micul_dejun=breakfast+DEFINITE | P în=in>on autobuz=bus .
    story.4:
      say: T la=at ora=oclock opt=eight | V este=be+he | P în=in clasă=classroom .
    story.5:
      say: L dar=but | S copiii=child+PLURAL+DEFINITE | X nu=not | V sunt=be | P acolo=there .
    story.6:
      say: S Sara=sara | V sună=call | T la=at ora=oclock nouă=nine .
    story.7:
      say: X Omar=omar , | T azi=today | V este=be | C sărbătoare=holiday !
  questions:
    - Unde ia Omar micul dejun? | În autobuz. | Acasă. | La școală.
    - Când sună Sara? | La ora nouă. | La ora opt. | Noaptea.

yes-and-no:
  title: Da și nu
  patterns:
    saying-no:
      name: Cum spui nu
      shape:
        - S nu V O
        - nu V O
      notes: negation-with(nu) negation-before-verb
      forms:
        - mănânc → nu mănânc
        - este → nu este
    yes-no-questions:
      name: Întrebări cu răspuns da sau nu
      shape:
        - V O ?
        - S V P ?
      notes: question-by-intonation
      forms: Leo este la hotel. → Leo este la hotel?
  sentences:
    saying-no.1:
      say: S [ eu=i ] | X nu=not@negation-with(nu) | V mănânc=eat | O carne=meat .
      also: S O X V
      not: nu mănânc > mănânc nu @negation-before-verb / nu mănâncă / nu mănânci @verb-agrees
    saying-no.2:
      say: S Mia=mia | X nu=not@negation-with(nu) | V bea=drink | O cafea=coffee .
      also: S O X V
      not: nu bea > bea nu @negation-before-verb / nu beau @verb-agrees / nu face bea @word-not-needed(face)
    saying-no.3:
      say: Xb scuze=sorry , | X nu=not@negation-with(nu) | V înțeleg=understand+i .
      also: X V , Xb
      not: nu înțeleg > înțeleg nu @negation-before-verb / nu sunt înțeleg @word-not-needed(sunt) / fără înțeleg @negation-with(nu)
    saying-no.4:
      say: X nu=not@negation-with(nu) | V suntem=be+we | C turiști=tourist+PLURAL .
      also: C X V
    saying-no.5:
      say: S telefonul=phone+DEFINITE | X nu=not@negation-with(nu) | V este=be | P în=in geantă=bag .
      also: X V (S P) / P X V S
      not: nu este > nu sunt / nu ești @verb-agrees / fără este @negation-with(nu)
    yes-no-questions.1:
      say: V vorbiți=speak+you+POLITE@polite-you(vorbiți) | O engleză=english ?
      also: O V
      not: vorbiți > faceți vorbiți @word-not-needed(faceți) / sunteți vorbiți @word-not-needed(sunteți) / vorbi @verb-agrees
      notes: question-by-intonation
    yes-no-questions.2:
      say: V ai=have+you>need nevoie=need | O de=of@verb-takes-preposition(a_avea_nevoie,de) ajutor=help-noun ?
      also: O V
      not: ai nevoie de > ai nevoie @verb-takes-preposition(a_avea_nevoie,de) / ești nevoie de / faci nevoie de @fixed-expression(a_avea_nevoie)
      notes: question-by-intonation
    yes-no-questions.3:
      say: S trenul=train+DEFINITE | V oprește=stop:a_opri | P aici=here ?
      also:
        - V (S P) / P V S
        - S P V
      not: oprește > opresc / opri @verb-agrees / face oprește @word-not-needed(face)
      notes: question-by-intonation
    yes-no-questions.4:
      say: S Leo=leo | V este=be | P la=at hotel=hotel ?
      also:
        - V (S P) / P V S
        - S P V
      notes: question-by-intonation
    yes-no-questions.5:
      say: S [ ei=they ] | V știu=know | O adresa=address+DEFINITE ?
      also: V S O
      not: știu > știe / știm @verb-agrees / sunt știu @word-not-needed(sunt)
      notes: question-by-intonation
    story.1:
      say: S pisica=cat+DEFINITE | X nu=not | V mănâncă=eat , | L2 iar=and:iar | S2 domnul_Silva=mr-silva | V2 o=she+ACCUSATIVE@pronoun-repeats-noun(o) sună=call | O2 pe=OBJECT Sara=sara .
      clauses: 2=main
    story.2:
      say: S pisica=cat+DEFINITE | V are=have>need nevoie=need | O de=of medicamente=medicine+PLURAL ?
    story.3:
      say: Xb îmi_pare_rău=sorry:îmi_pare_rău , | X nu=not | V știu=know+i .
    story.4:
      say: T seara=evening+DEFINITE , | S Sara=sara | V îi=they+ACCUSATIVE@pronoun-repeats-noun(îi) vede=see | O pe=OBJECT Tom=tom și=and pe=OBJECT pisică=cat | P în=in grădină=garden .
    story.5:
      say: X Tom=tom , | S tu=you | V hrănești=feed | O pisica=cat+DEFINITE ?
    story.6:
      say: X da=yes , | S și=also:și Mia=mia | V hrănește=feed | O pisica=cat+DEFINITE .
    story.7:
      say: Xb domnule_Silva=mr-silva+VOCATIVE@address-form , | S pisica=cat+DEFINITE | X nu=not | V are=have>need nevoie=need | O de=of medic=doctor !
  questions:
    - Unde vede Sara pisica? | În grădină. | Sub pat. | Lângă râu.
    - Cine hrănește pisica? | Tom și Mia. | Sara și Omar. | Leo și Nina.

family:
  title: Familia
  patterns:
    having-something:
      name: Cum spui ce ai
      shape:
        - S are O
        - am O
      notes: have-with(a_avea) verb-agrees
      forms:
        - eu am, tu ai, el are
        - noi avem, voi aveți, ei au
    whose-it-is:
      name: Al cui este
      shape:
        - … meu, … mea
        - … lui Tom, … Sarei
      notes: owner-after-thing possessive-agrees owner-case(GENITIVE)
      forms:
        - soț → soțul meu
        - familie → familia mea
        - Sara → soțul Sarei
        - Tom → câinele lui Tom
  sentences:
    having-something.1:
      say: S Tom=tom | V are=have@have-with(are) | O [ un=INDEFINITE ] câine=dog .
      not: are un > am un / au un @verb-agrees / are o @article-agrees
    having-something.2:
      say: V am=have+i@have-with(am) | O un=INDEFINITE frate_mai_mare=older-brother .
    having-something.3:
      say: V aveți=have+you+POLITE@polite-you(aveți) | O copii=child+PLURAL ?
      also: O V
      not: aveți > ai @form-matches-listener / avea @verb-agrees / sunteți aveți @word-not-needed(sunteți)
    having-something.4:
      say: S [ ei=they ] | V au=have@have-with(au) | O o=INDEFINITE fiică=daughter .
      not: au o > are o / avem o @verb-agrees / au un @article-agrees
    having-something.5:
      say: S [ noi=we ] | X nu=not | V avem=have@have-with(avem) | O mașină=car@no-article .
      also: S O X V
      not: nu avem > avem nu @negation-before-verb / nu au / nu am @verb-agrees
    whose-it-is.1:
      say: S aceasta=this+FEMININE | V este=be | C familia=family+DEFINITE mea=my@possessive-agrees .
      also: C V S
      not: familia mea > familia meu @possessive-agrees / mea familia @owner-after-thing / familie mea @definite-ending
    whose-it-is.2:
      say: S Omar=omar | V este=be | C soțul=husband+DEFINITE Sarei=sara+GENITIVE@owner-case(GENITIVE) .
      also: C V S
      not: soțul Sarei > soțul Sara / soțul de Sara @owner-case(GENITIVE) / Sarei soțul @owner-after-thing
    whose-it-is.3:
      say: S [ aceasta=this+FEMININE ] | V este=be | C umbrela=umbrella+DEFINITE ta=your@possessive-agrees ?
      also:
        - V S C / C V S
        - V C S
      not: umbrela ta > umbrela tău @possessive-agrees / ta umbrela @owner-after-thing / umbrelă ta @definite-ending
    whose-it-is.4:
      say: S mama=mother+DEFINITE ei=her@owner-after-thing | V este=be | C asistentă_medicală=nurse .
    whose-it-is.5:
      say: S părinții=parent+PLURAL+DEFINITE noștri=our@possessive-agrees | V au=have | O [ o=INDEFINITE ] fermă=farm .
      not: părinții noștri > părinții nostru / părinții noastre @possessive-agrees / noștri părinții @owner-after-thing
    story.1:
      say: S Mia=mia | V găsește=find | O o=INDEFINITE fotografie=photo | P în=in cartea=book+DEFINITE domnului_Silva=mr-silva+GENITIVE .
    story.2:
      say: P în=in fotografie=photo , | S un=INDEFINITE bărbat=man tânăr=young | V este=be | Pb pe=on o=INDEFINITE motocicletă=motorcycle .
    story.3:
      say: S acesta=this | V este=be | C fiul=son+DEFINITE dumneavoastră=your:dumneavoastră+POLITE ?
    story.4:
      say: X nu=no , | C acela=that | V sunt=be | S@focus-last eu=i !
    story.5:
      say: S motocicleta=motorcycle+DEFINITE | V este=be | P în=in garajul=garage+DEFINITE meu=my , | L2 iar=and:iar | S2 eu=i | V2 am=have | O2 cheia=key+DEFINITE .
      clauses: 2=main
    story.6:
      say: V aveți=have+you+POLITE | O timp=time | T azi=today ?
    story.7:
      say: T după-amiaza=afternoon+DEFINITE , | S vecinii=neighbor+PLURAL+DEFINITE | V îi=they+ACCUSATIVE@pronoun-repeats-noun(îi) văd=see | O pe=OBJECT Mia=mia și=and pe=OBJECT domnul_Silva=mr-silva | P pe=on motocicletă=motorcycle !
  questions:
    - Unde găsește Mia fotografia? | Într-o carte. | Într-o geantă. | În garaj.
    - Cine este bărbatul din fotografie? | Domnul Silva. | Fiul domnului Silva. | Soțul Sarei.

at-home:
  title: Acasă
  patterns:
    describing-things:
      name: Cum este ceva
      shape: S este C
      notes: adjective-agrees complement-after-verb
      forms:
        - mic, mică, mici
        - curat, curată, curați, curate
    what-is-there:
      name: Ce se află undeva
      shape:
        - P este S
        - P sunt S
      notes: existence-with(este) existing-thing-after-verb place-first
      forms:
        - este un copac → sunt copaci
        - este → nu este
  sentences:
    describing-things.1:
      say: S bucătăria=kitchen+DEFINITE | V este=be | C mică=small+FEMININE@adjective-agrees .
      also: V C S
      not: mică > mic / mici / micul @adjective-agrees
    describing-things.2:
      say: S apa=water+DEFINITE | V este=be | C rece=cold .
      also: V C S
    describing-things.3:
      say: S casa=house+DEFINITE dumneavoastră=your:dumneavoastră+POLITE@polite-you(dumneavoastră) | V este=be | C frumoasă=beautiful+FEMININE@adjective-agrees !
      also: (V C) S
      not: frumoasă > frumos / frumoase / frumoși @adjective-agrees
    describing-things.4:
      say: S prosoapele=towel+PLURAL+DEFINITE | V sunt=be | C curate=clean+PLURAL@adjective-agrees ?
      also: V (C S)
      not: curate > curat / curată / curați @adjective-agrees
    describing-things.5:
      say: V sunt=be+i | C foarte=very obosită=tired+FEMININE@form-matches-speaker .
      not: obosită > obosit @form-matches-speaker / mult obosită @word-not-needed(mult) / de obosită @word-not-needed(de)
    what-is-there.1:
      say: P în=in grădină=garden | V este=be>exist@existence-with(este) | S@existing-thing-after-verb un=INDEFINITE copac=tree .
      also: V (S P) / S V P
      not: este > sunt / ești @verb-agrees / este are @word-not-needed(are)
    what-is-there.2:
      say: P pe=on raft=shelf | V sunt=be>exist@existence-with(sunt) | S@existing-thing-after-verb [ niște=some ] cești=cup+PLURAL .
      also:
        - V (S P)
        - S V P
      not: sunt > este / suntem @verb-agrees / sunt au @word-not-needed(au)
    what-is-there.3:
      say: V există=exist@existence-with(există) | S@existing-thing-after-verb [ un=INDEFINITE ] duș=shower | P în=in baie=bathroom ?
      also:
        - (P V) S
        - V P S
    what-is-there.4:
      say: X nu=not | V este=be>exist@absence-with(nu_este) | S@existing-thing-after-verb lapte=milk | P în=in frigider=fridge .
      also: P X V S / X V P S / S X V P
      not: nu este > este nu @negation-before-verb / nu sunt @verb-agrees / nu @word-needed(este)
    what-is-there.5:
      say: V este=be>exist@existence-with(este) | S@existing-thing-after-verb un=INDEFINITE șoarece=mouse | P în=in camera=room+DEFINITE mea=my !
      also:
        - (P V) S / S V P
        - V P S
      not: un șoarece > o șoarece @article-agrees / șoarece un @word-before-noun(un) / de un șoarece @word-not-needed(de)
    story.1:
      say: S apartamentul=apartment+DEFINITE Miei=mia+GENITIVE | V este=be | C drăguț=nice , | L2 dar=but | X2 nu=not | V2 are=have | O2 scaune=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T azi=today | V este=be | S ziua=day+DEFINITE>birthday ei=her | L2 și=and | V2 e=be+she | C2 singură=alone+FEMININE .
      clauses: 2=main
    story.3:
      say: T seara=evening+DEFINITE , | V aude=hear+she | O un=INDEFINITE zgomot=noise .
    story.4:
      say: V sunt=be>exist | S@existing-thing-after-verb niște=some oameni=people | P la=at ușă=door !
    story.5:
      say: V sunt=be+they | C vecinii=neighbor+PLURAL+DEFINITE ei=her .
    story.6:
      say: S Tom=tom | V aduce=bring | O un=INDEFINITE tort=cake | L2 și=and | S2 fiecare=everyone:fiecare | V2 aduce=bring | O2 un=INDEFINITE scaun=chair .
      clauses: 2=main
    story.7:
      say: T acum=now | S apartamentul=apartment+DEFINITE | V este=be | C plin=full , | L2 iar=and:iar | S2 Mia=mia | V2 este=be | C2 fericită=happy+FEMININE .
      clauses: 2=main
  questions:
    - Cine este la ușă? | Vecinii Miei. | Părinții Miei. | Fratele mai mare al Miei.
    - Ce aduce fiecare? | Un scaun. | O ceașcă. | O carte.

food:
  title: Mâncarea
  patterns:
    liking-things:
      name: Ce îți place
      shape:
        - E place S
        - E plac S
      notes: liked-thing-is-subject(a_plăcea) experiencer-case(DATIVE) definite-for-general
      forms:
        - eu → îmi, tu → îți, el, ea → îi
        - noi → ne, voi → vă, ei → le
        - îmi place supa → îmi plac merele
    wanting-and-ordering:
      name: Cum ceri și cum comanzi
      shape:
        - vreau O
        - aș vrea O , vă rog
      notes: want-with(a_vrea) request-with(aș_vrea)
      forms:
        - vreau → aș vrea
        - vrem → am vrea
  sentences:
    liking-things.1:
      say: E îmi=i+DATIVE@experiencer-case(DATIVE) | V place=like@liked-thing-is-subject(place) | S ciocolata=chocolate+DEFINITE@definite-for-general .
      also: S E V
      not: îmi place > eu place / mă place @experiencer-case(DATIVE) / îmi plac @liked-thing-is-subject(a_plăcea)
    liking-things.2:
      say: E îți=you+DATIVE@experiencer-case(DATIVE) | V place=like@liked-thing-is-subject(place) | S brânza=cheese+DEFINITE ?
      also: S E V
      not: îți place > tu place @experiencer-case(DATIVE) / îți placi @liked-thing-is-subject(a_plăcea) / place îți @pronoun-before-verb
    liking-things.3:
      say: E fiicei=daughter+DATIVE mele=my | X nu=not | V@verb-after-experiencer îi=she+DATIVE@pronoun-repeats-noun(îi) plac=like@liked-thing-is-subject(plac) | S legumele=vegetable+PLURAL+DEFINITE .
      also:
        - S X V E / X V S E
        - E S X V / X V E S
      not: îi plac > îi place @liked-thing-is-subject(a_plăcea) / plac @pronoun-repeats-noun(îi) / o plac @experiencer-case(DATIVE)
    liking-things.4:
      say: E ne=we+DATIVE | V place=like@liked-thing-is-subject(place) | S restaurantul=restaurant+DEFINITE acesta=this@word-after-noun(acesta) .
      also: S E V
    liking-things.5:
      say: E copiilor=child+PLURAL+DATIVE@experiencer-case(DATIVE) | V le=they+DATIVE@pronoun-repeats-noun(le) place=like>love | M [ mult=much ] | S înghețata=ice-cream+DEFINITE .
      also:
        - E V S M / S V M E
        - V M (E S) / V E M S / E S V M
      not: copiilor le place > copiii le place @experiencer-case(DATIVE) / copiilor le plac @liked-thing-is-subject(a_plăcea) / copiilor place le @pronoun-before-verb
    wanting-and-ordering.1:
      say: V vreau=want+i@want-with(vreau) | O un=INDEFINITE sandviș=sandwich .
    wanting-and-ordering.2:
      say: V doriți=want:a_dori+you+POLITE@polite-you(doriți) | O zahăr=sugar ?
      also: O V
      not: doriți > dorești @form-matches-listener / doriți de @verb-takes-direct-object(a_dori) / sunteți doriți @word-not-needed(sunteți)
    wanting-and-ordering.3:
      say: S [ ea=she ] | X nu=not | V vrea=want@want-with(vrea) | O orez=rice .
      also: S O X V
      not: nu vrea > nu vreau / nu vrei @verb-agrees / vrea nu @negation-before-verb
    wanting-and-ordering.4:
      say: V aș=CONDITIONAL+i@request-with(aș_vrea) vrea=want | O [ o=INDEFINITE ] salată=salad , | X [ vă_rog=please ] .
      also: X , V O / V , X , O
      not: aș vrea > aș vrut / aș vrei @plain-verb-with(aș) / vrea aș @word-before-word(aș,vrea)
    wanting-and-ordering.5:
      say: V am=CONDITIONAL+we@request-with(am_vrea) vrea=want | O suc=juice , | X [ vă_rog=please ] .
      also: X , V O / V , X , O
      not: am vrea > am vreau / am vrei @plain-verb-with(am) / vrea am @word-before-word(am,vrea)
    story.1:
      say: E Sarei=sara+DATIVE | V îi=she+DATIVE este=be | S foame=hunger>hungry | L2 și=and | V2 vrea=want | O2 supă=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V gătește=cook , | L2 dar=but | S2 supa=soup+DEFINITE lui=his | V2 este=be | C2 foarte=very sărată=salty+FEMININE .
      clauses: 2=main
    story.3:
      say: E îți=you+DATIVE | V place=like | S supa=soup+DEFINITE mea=my ?
    story.4:
      say: E îmi=i+DATIVE | V place=like | S castronul=bowl+DEFINITE .
    story.5:
      say: S Omar=omar | V gustă=taste-verb | O supa=soup+DEFINITE | L2 și=and | V2 sună=call | P2 la=at un=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: V am=CONDITIONAL+we vrea=want | O o=INDEFINITE pizza=pizza , | X vă_rog=please .
    story.7:
      say: S chelnerul=waiter+DEFINITE | V știe=know | T deja=already | O adresa=address+DEFINITE lor=their .
  questions:
    - Ce îi place Sarei? | Castronul. | Supa. | Pâinea.
    - Ce comandă Omar? | O pizza. | O salată. | Orez.

shopping:
  title: La cumpărături
  patterns:
    what-kind:
      name: Ce fel de
      shape: V o cămașă albă
      notes: adjective-after-noun adjective-agrees
      forms:
        - un preț bun → o supă bună
        - un pantof nou → pantofi noi
    counting-and-amounts:
      name: Numere și cantități
      shape:
        - V trei O
        - V două sticle de O
      notes: plural-form word-before-noun(trei)
      forms:
        - o roșie → trei roșii
        - doi pantofi, două sticle
        - mulți copii, multe magazine
  sentences:
    what-kind.1:
      say: V vreau=want+i | O o=INDEFINITE cămașă=shirt albă=white+FEMININE@adjective-after-noun .
      not: o cămașă albă > o cămașă alb / o cămașă albe @adjective-agrees / albă o cămașă @adjective-after-noun
    what-kind.2:
      say: S Nina=nina | V are=have>need nevoie=need | O de=of pantofi=shoe+PLURAL noi=new+PLURAL@adjective-agrees .
      not: noi > nou / nouă / noul @adjective-agrees
    what-kind.3:
      say: V aveți=have+you+POLITE | O [ o=INDEFINITE ] cutie=box mare=big@adjective-after-noun ?
      not: o cutie mare > o cutie mari @adjective-agrees / un cutie mare @article-agrees / cutie o mare @word-before-noun(o)
    what-kind.4:
      say: E îi=she+DATIVE | V place=like | S rochia=dress+DEFINITE roșie=red+FEMININE@adjective-after-noun .
      also: S E V
      not: rochia roșie > roșie rochia @adjective-after-noun / rochia roșu / rochia roșii @adjective-agrees
    what-kind.5:
      say: S [ acesta=this>that ] | V este=be | C un=INDEFINITE preț=price bun=good@adjective-after-noun .
      also: V C S
    counting-and-amounts.1:
      say: S Tom=tom | V cumpără=buy | O trei=three roșii=tomato+PLURAL@plural-form .
      not: trei roșii > trei roșie @plural-form / trei de roșii @word-not-needed(de) / roșii trei @word-before-noun(trei)
    counting-and-amounts.2:
      say: V avem=have+we>need nevoie=need | O de=of șase=six ouă=egg+PLURAL@plural-form .
      also: O V
    counting-and-amounts.3:
      say: V aș=CONDITIONAL+i vrea=want | O două=two+FEMININE@word-agrees-with(două,sticle) sticle=bottle+PLURAL de=of apă=water .
      not: două sticle de > doi sticle de @word-agrees-with(două,sticle) / două sticlă de @plural-form / două de sticle @word-before-word(sticle,de)
    counting-and-amounts.4:
      say: P pe=on strada=street+DEFINITE aceasta=this+FEMININE | V sunt=be>exist | S@existing-thing-after-verb multe=many@word-agrees-with(multe,magazine) magazine=store+PLURAL .
      also:
        - V (S P) / S V P
        - pe strada aceasta sunt magazine multe.
        - sunt magazine multe pe strada aceasta.
        - sunt pe strada aceasta magazine multe.
      not: multe magazine > mulți magazine / mult magazine @word-agrees-with(multe,magazine) / multe magazin @plural-form
    counting-and-amounts.5:
      say: V am=have+i | O ceva=something>a-little@partitive-amount(ceva) bani=money .
    story.1:
      say: S Leo=leo | V vrea=want | O un=INDEFINITE palton=coat nou=new .
    story.2:
      say: S el=he și=and Mia=mia | V sunt=be | P într-un=in+INDEFINITE magazin=store scump=expensive .
    story.3:
      say: S Leo=leo | V probează=try-on | O cinci=five paltoane=coat+PLURAL negre=black și=and patru=four paltoane=coat+PLURAL albastre=blue .
    story.4:
      say: X nu=not | E îi=he+DATIVE | V plac=like | S paltoanele=coat+PLURAL+DEFINITE acestea=this+PLURAL .
    story.5:
      say: T apoi=then | V vede=see+he | O un=INDEFINITE palton=coat maro=brown | P pe=on un=INDEFINITE scaun=chair .
    story.6:
      say: V vreau=want+i | O paltonul=coat+DEFINITE acesta=this frumos=beautiful !
    story.7:
      say: X Leo=leo , | S acela=that | V este=be | C paltonul=coat+DEFINITE tău=your vechi=old .
  questions:
    - Câte paltoane negre probează Leo? | Cinci. | Patru. | Două.
    - Ce palton îi place lui Leo? | Paltonul lui vechi. | Un palton albastru. | Paltonul Miei.

getting-to-know-you:
  title: Să facem cunoștință
  patterns:
    asking-what-who:
      name: Întrebări cu ce și cine
      shape:
        - ce V S ?
        - cine V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Întrebări cu unde și când
      shape:
        - unde V S ?
        - când V S ?
      notes: question-word-first verb-after-question-word
      forms: Petrecerea începe. → Când începe petrecerea?
  sentences:
    asking-what-who.1:
      say: O ce=what | V studiezi=study+you ?
      also:
        - tu ce studiezi?
        - ce studiezi tu?
      not: ce studiezi > ce tu studiezi @verb-after-question-word / ce ești studiezi @word-not-needed(ești) / cine studiezi @word-for-this-sense(ce,cine)
    asking-what-who.2:
      say: C cum=how>what@fixed-expression(cum_vă_numiți) | V vă=REFLEXIVE+you>your numiți=call-name:a_se_numi+POLITE>name ?
      not: cum vă numiți > ce vă numiți @word-for-this-sense(cum,ce) / cum numiți vă @pronoun-before-verb / cum te numiți @form-matches-listener
    asking-what-who.3:
      say: C cine=who | V este=be | S femeia=woman+DEFINITE aceea=that+FEMININE înaltă=tall+FEMININE ?
      also: S C V
    asking-what-who.4:
      say: O ce=what | V înseamnă=mean | S cuvântul=word+DEFINITE acesta=this ?
      also: S O V
      not: ce înseamnă cuvântul acesta > ce cuvântul acesta înseamnă @verb-after-question-word / cine înseamnă cuvântul acesta @word-for-this-sense(ce,cine) / ce este înseamnă cuvântul acesta @word-not-needed(este)
    asking-what-who.5:
      say: S cine=who | V are=have | O o=INDEFINITE întrebare=question ?
      not: cine are > cine au / cine ai @verb-agrees / ce are @word-for-this-sense(cine,ce)
    asking-where-when.1:
      say: P unde=where | V locuiești=live+you ?
      not: unde > în unde @word-not-needed(în) / la unde @word-not-needed(la) / unde ești @word-not-needed(ești)
    asking-where-when.2:
      say: T când=when | V începe=start | S petrecerea=party+DEFINITE ?
      also: S T V
      not: începe petrecerea > petrecerea începe @verb-after-question-word / încep petrecerea @verb-agrees / este începe petrecerea @word-not-needed(este)
    asking-where-when.3:
      say: P unde=where | V este=be | S toaleta=restroom+DEFINITE ?
      also: S P V
      not: este toaleta > toaleta este @verb-after-question-word / sunt toaleta @verb-agrees / toaleta @word-needed(este)
    asking-where-when.4:
      say: T când=when | V [ se=REFLEXIVE ] închide=close | S biblioteca=library+DEFINITE ?
      also: S T V
    asking-where-when.5:
      say: P unde=where | V sunt=be | S musafirii=guest+PLURAL+DEFINITE [ noștri=our ] ?
      also: S P V
      not: sunt musafirii noștri > musafirii noștri sunt @verb-after-question-word / este musafirii noștri @verb-agrees / sunt noștri musafirii @owner-after-thing
    story.1:
      say: S Leo=leo | V vorbește=talk | M cu=with o=INDEFINITE femeie=woman | P în=in>on tren=train .
    story.2:
      say: P unde=where | V lucrați=work+you+POLITE ?
    story.3:
      say: V lucrez=work+i | P într-un=in+INDEFINITE birou=office , | Pb lângă=next-to>near podul=bridge+DEFINITE vechi=old .
    story.4:
      say: S și=also:și sora=younger-sister+DEFINITE mea=my mai_mică=younger-sister+PART | V lucrează=work | P acolo=there , | L2 iar=and:iar | S2 șefa=boss+FEMININE+DEFINITE ei=her | V2 este=be | C2 foarte=very severă=strict+FEMININE !
      clauses: 2=main
    story.5:
      say: C cum=how>what | V se=REFLEXIVE numește=call-name:a_se_numi>name | S sora=younger-sister+DEFINITE dumneavoastră=your:dumneavoastră+POLITE mai_mică=younger-sister+PART ?
    story.6:
      say: V se=REFLEXIVE numește=call-name:a_se_numi+she>name | C Mia=mia .
    story.7:
      say: S eu=i | V sunt=be | C șefa=boss+FEMININE+DEFINITE ei=her foarte=very severă=strict+FEMININE .
  questions:
    - Unde este biroul? | Lângă pod. | Lângă bibliotecă. | Lângă hotel.
    - Cine este femeia din tren? | Șefa Miei. | Doctorița Miei. | Vecina Miei.

in-town:
  title: În oraș
  patterns:
    going-and-coming:
      name: Unde mergi și de unde vii
      shape:
        - S V la P
        - S V de la P
      notes: destination-marker(la) source-marker(de_la)
      forms:
        - gară → la gară
        - gară → de la gară
    giving-instructions:
      name: Cum dai indicații
      shape:
        - V O
        - nu V O
      notes: command-form form-matches-listener negative-command-with(nu)
      forms:
        - a deschide → deschide! deschideți!
        - a aștepta → așteaptă! așteptați!
        - a uita → nu uita! nu uitați!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V merge=go | P la=to@destination-marker(la) piață=market .
      also: V S P / P V S
      not: la piață > piață @word-needed(la) / piață la @word-before-noun(la) / de piață @destination-marker(la)
    going-and-coming.2:
      say: S trenul=train+DEFINITE acesta=this | V vine=come | P de=from+PART@source-marker(de_la) la=from Paris=paris .
      also: P V S
      not: de la > de @source-marker(de_la) / la de @word-before-word(de,la) / de în @source-marker(de_la)
    going-and-coming.3:
      say: S autobuzul=bus+DEFINITE acesta=this | V merge=go | P la=to@destination-marker(la) aeroport=airport ?
      also: V (S P) / P V S
    going-and-coming.4:
      say: T sâmbăta=saturday+DEFINITE | V mergem=go+we | P la=to@destination-marker(la) plajă=beach .
      also: V (P T) / P V T
      not: la plajă > plajă @word-needed(la) / plajă la @word-before-noun(la) / de plajă @destination-marker(la)
    going-and-coming.5:
      say: V merg=go+i>walk | M pe_jos=walk+PART@fixed-expression(pe_jos) | P de_la=from@source-marker(de_la) gară=station | Pb [ până=until ] la=to@destination-marker(la) birou=office .
      also: V P Pb M / P Pb V M / P V (M Pb) / V M Pb P
    giving-instructions.1:
      say: V deschideți=open+IMPERATIVE+POLITE@command-form | O ușa=door+DEFINITE , | X [ vă_rog=please ] .
      also: X , V O / V , X , O
      not: deschideți > deschide @form-matches-listener / a deschide / deschis @command-form
    giving-instructions.2:
      say: P la=at colț=corner , | V faceți=make+IMPERATIVE+POLITE>turn@command-form | Pb [ la=to ] dreapta=right-direction:dreapta .
      also: V (P Pb)
    giving-instructions.3:
      say: V uită=look+IMPERATIVE@command-form ~-te=REFLEXIVE+you@pronoun-attached-after-verb | P pe=on>at hartă=map .
      not: uită ~-te > uită @reflexive-verb(te) / uită ~-se @form-matches-listener / uiți ~-te @command-form
    giving-instructions.4:
      say: X nu=not@negative-command-with(nu) | V [ ~-ți=you+DATIVE>your ] uita=forget+IMPERATIVE@form-needed(INFINITIVE) | O biletul=ticket+DEFINITE !
      not: uita > uită / uiți / uitat @form-needed(INFINITIVE)
    giving-instructions.5:
      say: V așteptați=wait+IMPERATIVE+PLURAL@command-form | P aici=here , | X [ vă_rog=please ] .
      also: X , V P / V , X , P
      not: așteptați > așteaptă @form-matches-listener / aștepta / așteptat @command-form
    story.1:
      say: S Mia=mia | V merge=go | P în=in>to parc=park | M cu=with câinele=dog+DEFINITE lui=GENITIVE Tom=tom .
    story.2:
      say: V uită=forget+she | O drumul=way-route+DEFINITE spre=toward casă=home | L2 și=and | V2 îl=he+ACCUSATIVE@pronoun-repeats-noun(îl) sună=call | O2 pe=OBJECT Tom=tom .
      clauses: 2=main
    story.3:
      say: X nu=not | V ~-ți=REFLEXIVE+you face=make+IMPERATIVE>worry griji=worry , | V2 mergi=go+IMPERATIVE>follow | P2 după=after câine=dog .
      clauses: 2=main
    story.4:
      say: S câinele=dog+DEFINITE | V aleargă=run | P din=from:din parc=park | Pb până=until la=to piață=market .
    story.5:
      say: P acolo=there , | S câinele=dog+DEFINITE | V se=REFLEXIVE așază=sit-down>sit | L2 și=and | V2 se=REFLEXIVE uită=look | O2 la=at un=INDEFINITE os=bone mare=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V așteaptă=wait | T zece=ten minute=minute+PLURAL | L2 și=and | T2 apoi=then | V2 cumpără=buy | O2 osul=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T acum=now | S câinele=dog+DEFINITE | V își=REFLEXIVE amintește=remember | O drumul=way-route+DEFINITE spre=toward casă=home !
  questions:
    - Încotro aleargă câinele? | Spre piață. | Spre gară. | Spre plajă.
    - Ce cumpără Mia? | Un os. | O hartă. | Un bilet.

free-time:
  title: Timpul liber
  patterns:
    being-able:
      name: Ce poți să faci
      shape:
        - știu să V
        - pot să V
      notes: skill-or-possibility(a_ști,a_putea) verb-form-after(să,SUBJUNCTIVE)
      forms:
        - cânt → știu să cânt
        - cânți → știi să cânți
        - cântă → știe să cânte
    how-often:
      name: Cât de des
      shape:
        - S V des
        - uneori V O
      notes: frequency-after-verb time-first
      forms:
        - zi → în fiecare zi
        - săptămână → o dată pe săptămână
  sentences:
    being-able.1:
      say: V știu=know+i>can@skill-or-possibility(a_ști,a_putea) | Vb să=SUBJUNCTIVE@verb-linker(să) înot=swim+i .
      not: să înot > înot să @word-before-word(să,înot) / să înota / să înotat @verb-form-after(să,SUBJUNCTIVE)
    being-able.2:
      say: S Omar=omar | V știe=know>can@ability-with(știe_să) | Vb să=SUBJUNCTIVE cânte=play-music@verb-form-after(să,SUBJUNCTIVE) | O la=at@verb-takes-preposition(a_cânta,la) chitară=guitar .
      not: să cânte > să cântă / să cânta @verb-form-after(să,SUBJUNCTIVE) / cânte @word-needed(să)
    being-able.3:
      say: V știi=know+you>can@ability-with(știi_să) | Vb să=SUBJUNCTIVE dansezi=dance+you ?
      also: Vb V
      not: să dansezi > dansezi @word-needed(să) / să dansa @verb-form-after(să,SUBJUNCTIVE) / de dansezi @verb-linker(să)
    being-able.4:
      say: S tatăl=father+DEFINITE meu=my | X nu=not | V știe=know>can@ability-with(știe_să) | Vb să=SUBJUNCTIVE cânte=sing .
      also: X V Vb S
    being-able.5:
      say: V putem=can+we@skill-or-possibility(a_ști,a_putea) | Vb să=SUBJUNCTIVE venim=come+we | T mâine=tomorrow .
      also:
        - (T V) Vb
        - V T Vb
      not: să venim > venim @word-needed(să) / să vin / să vină @verb-agrees
    how-often.1:
      say: S Leo=leo | V călătorește=travel@present-for-habit | T des=often .
      not: des > deasă / dese @word-never-changes(des) / în des @word-not-needed(în)
    how-often.2:
      say: V citesc=read+i | T în=in fiecare=every@word-before-noun(fiecare) zi=day .
      also: T V
      not: fiecare zi > zi fiecare @word-before-noun(fiecare) / fiecare zile / fiecare ziua @fixed-expression(în_fiecare_zi)
    how-often.3:
      say: T uneori=sometimes | V ne=REFLEXIVE+we uităm=watch@present-for-habit | O la=at filme=movie+PLURAL vechi=old .
      also: V (T O)
    how-often.4:
      say: S [ ea=she ] | V ascultă=listen@present-for-habit | T mereu=always | O muzică=music | P în=in mașină=car .
      also: S V (T O P) / S T V (O P) / P S (V (T O) / T V O)
    how-often.5:
      say: S [ ele=they:ele+FEMININE ] | V joacă=play | O tenis=tennis | T o_dată=once pe=on>every@fixed-expression(o_dată_pe_săptămână) săptămână=week .
      also: (S T) V O / S V T O
      not: pe săptămână > săptămână @word-needed(pe) / de săptămână / o săptămână @fixed-expression(o_dată_pe_săptămână)
    story.1:
      say: S Nina=nina | V merge=go | T des=often | P la=to râu=river , | L2 dar=but | X2 nu=not | V2 știe=know+she>can | V2b să=SUBJUNCTIVE înoate=swim .
      clauses: 2=main
    story.2:
      say: S domnul_Silva=mr-silva | V înoată=swim | P acolo=there | T în=in fiecare=every dimineață=morning .
    story.3:
      say: V puteți=can+you+POLITE | Vb să=SUBJUNCTIVE mă=i+ACCUSATIVE învățați=teach:a_învăța ?
    story.4:
      say: 'X da=yes , | L dar=but | S și=also:și eu=i | V am=have>need nevoie=need | O de=of ajutor=help-noun : | X2 nu=not | V2 știu=know+i>can | V2b să=SUBJUNCTIVE trimit=send | O2 fotografii=photo+PLURAL .'
      clauses: 2=main
    story.5:
      say: S ei=they | V exersează=practice-verb | M împreună=together | T în=in fiecare=every sâmbătă=saturday .
    story.6:
      say: T acum=now | S Nina=nina | V știe=know>can | Vb să=SUBJUNCTIVE înoate=swim .
    story.7:
      say: L iar=and:iar | S domnul_Silva=mr-silva | V trimite=send | T în=in fiecare=every zi=day | O douăzeci=twenty de=LINKER fotografii=photo+PLURAL cu=with>of pisica=cat+DEFINITE lui=his !
  questions:
    - Cât de des exersează împreună Nina și domnul Silva? | În fiecare sâmbătă. | În fiecare dimineață. | În fiecare duminică.
    - Ce este în fotografiile domnului Silva? | Pisica lui. | Grădina lui. | Râul.
