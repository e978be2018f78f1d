first-sentences:
  title: První věty
  patterns:
    who-does-what:
      name: Kdo co dělá
      shape:
        - S V O
        - V O
      notes: verb-agrees subject-in-verb object-case(ACCUSATIVE)
      forms:
        - mluvit → mluvím, mluvíš, mluví, mluvíme, mluvíte, mluví
        - pít → piju, piješ, pije, pijeme, pijete, pijí
    who-someone-is:
      name: Kdo je kdo
      shape:
        - S je C
        - jsem C
      notes: be-for-identity(být) complement-case(NOMINATIVE) subject-in-verb
      forms:
        - být → jsem, jsi, je, jsme, jste, jsou
        - student → studentka
        - lékař → lékařka
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pije=drink@verb-agrees | O čaj=tea .
      also: S O V / O (S V)
      not: pije > piju / pít / piješ @verb-agrees
    who-does-what.2:
      say: V mluvím=speak+i@subject-in-verb | M anglicky=english:anglicky .
      also: M V
      not: anglicky > angličtina / angličtinu / anglický @fixed-expression(mluvit_anglicky)
    who-does-what.3:
      say: V potřebujeme=need+we@subject-in-verb | O taxík=taxi .
      also: O V
      not: potřebujeme taxík > jsme potřebujeme taxík @word-not-needed(jsme) / potřebovat taxík @verb-agrees / potřebujeme taxíkem @object-case(ACCUSATIVE)
    who-does-what.4:
      say: S Omar=omar | V kupuje=buy:kupovat@verb-agrees | O chléb=bread .
      also: S O V / O (S V)
      not: kupuje > kupovat / kupuješ / kupujeme @verb-agrees
    who-does-what.5:
      say: S děti=child+PLURAL | V jedí=eat@verb-agrees | O jablka=apple+PLURAL .
      also: S O V / O (S V)
      not: jedí > jím / jíst / jíš @verb-agrees
    who-someone-is.1:
      say: S Sára=sara | V je=be@be-for-identity(být) | C lékařka=doctor:lékařka+FEMININE .
      also: C V S
      not: je lékařka > lékařka @word-needed(je) / jsou lékařka @verb-agrees / je lékařku @complement-case(NOMINATIVE)
    who-someone-is.2:
      say: V jsem=be+i@subject-in-verb | C studentka=student:studentka+FEMININE@form-matches-speaker .
      also: C V
      not: jsem studentka > jsem studentku @complement-case(NOMINATIVE) / být studentka / jsme studentka @verb-agrees
    who-someone-is.3:
      say: S [ on=he ] | V je=be@be-for-identity(být) | C učitel=teacher .
      also: C V S
      not: je učitel > učitel @word-needed(je) / jsem učitel / jsi učitel @verb-agrees
    who-someone-is.4:
      say: V jsme=be+we@subject-in-verb | C sousedé=neighbor+PLURAL@plural-form .
      also: C V
      not: jsme sousedé > jsme soused @plural-form / jsem sousedé @verb-agrees / jsme sousedů @complement-case(NOMINATIVE)
    who-someone-is.5:
      say: S [ ty=you ] | V jsi=be@verb-agrees | C umělkyně=artist:umělkyně+FEMININE !
      also: C V S
      not: jsi > je / jsem / jsou @verb-agrees
    story.1:
      say: S Tom=tom a=and Mia=mia | V jsou=be | C sousedé=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V vaří=cook | O rybu=fish+ACCUSATIVE .
    story.3:
      say: S Mia=mia | V otevírá=open:otevírat | O okno=window .
    story.4:
      say: S kočka=cat | V krade=steal | O rybu=fish+ACCUSATIVE !
    story.5:
      say: S Tom=tom a=and Mia=mia | Vb se=REFLEXIVE@reflexive-verb(se) | V smějí=laugh .
    story.6:
      say: V jedí=eat+they | O chléb=bread .
    story.7:
      say: T teď=now | V jsou=be+they | C přátelé=friend+PLURAL .
  questions:
    - Kdo otevírá okno? | Mia. | Tom. | Kočka.
    - Co jedí Tom a Mia? | Chléb. | Rybu. | Jablka.

daily-life:
  title: Všední den
  patterns:
    saying-when:
      name: Kdy se co děje
      shape:
        - S T V
        - T V O
        - S V T
      notes: time-first focus-last time-marker(v)
      forms:
        - neděle → v neděli
        - noc → v noci
        - devět hodin → v devět hodin
    saying-where:
      name: Kde co je
      shape:
        - S V P
        - P V S
      notes: place-after-verb preposition-takes-case(v,LOCATIVE) preposition-takes-case(na,LOCATIVE)
      forms:
        - nemocnice → v nemocnici
        - stůl → na stole
        - postel → pod postelí
        - řeka → blízko řeky
  sentences:
    saying-when.1:
      say: S Nina=nina | T ráno=morning | V běhá=run:běhat@present-for-habit .
      also: S V T / T (S V)
      not: ráno > v ráno / ve ráno @word-not-needed(v) / u ráno @word-not-needed(u)
    saying-when.2:
      say: T dnes=today | V pracuju=work+i@subject-in-verb .
      also: V T
      not: dnes pracuju > v dnes pracuju @word-not-needed(v) / dnes jsem pracuju @word-not-needed(jsem) / dnes pracovat @verb-agrees
    saying-when.3:
      say: S banka=bank | V otevírá=open:otevírat | T@focus-last v=at:v@time-marker(v) devět=nine [ hodin=hour>oclock ] .
      also: S T V / T (S V)
      not: v devět hodin > u devět hodin @time-marker(v) / v devět hodina / v devět hodiny @number-takes-form(devět,GENITIVE)
    saying-when.4:
      say: T v=on:v@time-marker(v) neděli=sunday+ACCUSATIVE | V hrajeme=play+we | O fotbal=soccer .
      also: (T V O)
      not: v neděli > v neděle / v nedělí @time-case(ACCUSATIVE) / u neděli @time-marker(v)
    saying-when.5:
      say: V píše=write+he | T@focus-last v=at:v@time-marker(v) noci=night+LOCATIVE .
      also: T V
      not: v noci > v noc / u noci / noci @fixed-expression(v_noci)
    saying-where.1:
      say: S Sára=sara | V pracuje=work | P v=in nemocnici=hospital+LOCATIVE@preposition-takes-case(v,LOCATIVE) .
      also: S P V / P (S V)
      not: v nemocnici > v nemocnice @preposition-takes-case(v,LOCATIVE) / nemocnici @word-needed(v) / do nemocnici @place-marker(v)
    saying-where.2:
      say: V bydlím=live:bydlet+i | P blízko=near řeky=river+GENITIVE@preposition-takes-case(blízko,GENITIVE) .
      also: P V
      not: řeky > řeka / řeku / řekou @preposition-takes-case(blízko,GENITIVE)
    saying-where.3:
      say: S klíče=key+PLURAL | V jsou=be | P na=on stole=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: stole > stůl / stolem / stoly @location-case(LOCATIVE)
    saying-where.4:
      say: S kočka=cat | V spí=sleep | P pod=under postelí=bed+INSTRUMENTAL@preposition-takes-case(pod,INSTRUMENTAL) .
      also: S P V / P (S V)
    saying-where.5:
      say: V jsme=be+we | P doma=at+home:doma@word-for-this-sense(doma,domů) .
      also: P V
      not: doma > domů @word-for-this-sense(doma,domů) / v doma @word-not-needed(v) / na doma @word-not-needed(na)
    story.1:
      say: S Omar=omar | V pracuje=work | P ve=in škole=school .
    story.2:
      say: T dnes=today | Vb se=REFLEXIVE | V@verb-after-clitics probouzí=wake-up:probouzet_se+he | Tb pozdě=late-adv .
    story.3:
      say: V snídá=eat:snídat+breakfast+he | P v=in autobuse=bus .
    story.4:
      say: T v=at:v osm=eight hodin=hour>oclock | V je=be+he | P ve=in třídě=classroom .
    story.5:
      say: L ale=but | S děti=child+PLURAL | P tam=there | V nejsou=not+be .
    story.6:
      say: T v=at:v devět=nine hodin=hour>oclock | V volá=call:volat | S@new-subject-last Sára=sara .
    story.7:
      say: X Omare=omar+VOCATIVE@address-form , | T dnes=today | V je=be | S@new-subject-last svátek=holiday !
  questions:
    - Kde Omar snídá? | V autobuse. | Doma. | Ve škole.
    - Kdy volá Sára? | V devět hodin. | V osm hodin. | V noci.

yes-and-no:
  title: Ano a ne
  patterns:
    saying-no:
      name: Jak říct ne
      shape:
        - S ne+V O
        - ne+V O
      notes: negative-in-verb negation-with(ne-)
      forms:
        - jím → nejím
        - jsme → nejsme
        - je → není
    yes-no-questions:
      name: Otázky s odpovědí ano, nebo ne
      shape:
        - V O ?
        - V S P ?
      notes: question-by-intonation verb-first-in-question
      forms:
        - Mluvíte anglicky. → Mluvíte anglicky?
        - Leo je doma. → Je Leo doma?
  sentences:
    saying-no.1:
      say: V nejím=not+eat+i@negative-in-verb | O maso=meat .
      also: O V
      not: nejím > ne jím / jím ne @negative-in-verb / nejsem jím @word-not-needed(nejsem)
    saying-no.2:
      say: S Mia=mia | V nepije=not+drink@negative-in-verb | O kávu=coffee+ACCUSATIVE .
      also: S O V / O (S V)
      not: nepije kávu > ne pije kávu / není pije kávu @negative-in-verb / nepije káva @object-case(ACCUSATIVE)
    saying-no.3:
      say: X promiňte=sorry+POLITE , | V nerozumím=not+understand+i@negative-in-verb .
      also: V , X
      not: nerozumím > ne rozumím / nejsem rozumím / rozumím ne @negative-in-verb
    saying-no.4:
      say: V nejsme=not+be+we@negative-in-verb | C turisté=tourist+PLURAL .
      also: C V
      not: nejsme > ne jsme @negative-in-verb / není / nebýt @verb-agrees
    saying-no.5:
      say: S telefon=phone | V není=not+be@form-of-word(je,není) | P v=in tašce=bag+LOCATIVE .
      also: S P V / P (S V)
      not: není > neje / ne je @form-of-word(je,není) / nejsou @verb-agrees
    yes-no-questions.1:
      say: V mluvíte=speak+you+POLITE@question-by-intonation | M anglicky=english:anglicky ?
      also: M V
      not: mluvíte > jste mluvíte @word-not-needed(jste) / mluvíš @form-matches-listener / děláte mluvit @question-by-intonation
    yes-no-questions.2:
      say: V potřebuješ=need+you@question-by-intonation | O pomoc=help-noun ?
      also: O V
      not: potřebuješ > jsi potřebuješ @word-not-needed(jsi) / děláš potřebovat / jsi potřebovat @question-by-intonation
    yes-no-questions.3:
      say: V zastavuje=stop:zastavovat@verb-first-in-question | P tady=here | S [ ten=that ] vlak=train ?
      also: (V P S)
    yes-no-questions.4:
      say: V je=be@verb-first-in-question | S Leo=leo | P v=in hotelu=hotel+LOCATIVE ?
      also: V P S / S V P / P V S
    yes-no-questions.5:
      say: V znají=know:znát+they@question-by-intonation | O [ tu=that ] adresu=address+ACCUSATIVE ?
      also: O V
      not: znají > jsou znají @word-not-needed(jsou) / dělají znát / jsou znát @question-by-intonation
    story.1:
      say: S kočka=cat | V nejí=not+eat | L2 a=and | S2 pan_Silva=mr-silva | V2 volá=call:volat | R2 Sáře=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: V potřebuje=need | S ta=that kočka=cat | O léky=medicine+PLURAL ?
    story.3:
      say: X promiňte=sorry , | V nevím=not+know+i .
    story.4:
      say: T večer=evening | V vidí=see | S Sára=sara | P na=on>in zahradě=garden | O Toma=tom+ACCUSATIVE s=with kočkou=cat .
    story.5:
      say: X Tome=tom+VOCATIVE@address-form , | V krmíš=feed+you | O tu=that kočku=cat ?
    story.6:
      say: X ano=yes , | L a=and | S Mia=mia | O ji=she>cat | V krmí=feed | Xb taky=also:taky .
    story.7:
      say: X pane_Silvo=mr-silva+VOCATIVE , | S ta=that kočka=cat | O@topic-before-comment lékaře=doctor | V@focus-last nepotřebuje=not+need !
  questions:
    - Kde vidí Sára kočku? | Na zahradě. | Pod postelí. | Blízko řeky.
    - Kdo kočku krmí? | Tom a Mia. | Sára a Omar. | Leo a Nina.

family:
  title: Rodina
  patterns:
    having-something:
      name: Co kdo má
      shape:
        - S má O
        - mám O
      notes: have-with(mít) object-case(ACCUSATIVE) animate-object
      forms:
        - mít → mám, máš, má, máme, máte, mají
        - dcera → dceru
        - bratr → bratra
        - auto → auto
    whose-it-is:
      name: Čí to je
      shape:
        - to je moje C
        - S je …ův C
        - S je …in C
      notes: owner-before-thing possessive-agrees
      forms:
        - můj, moje
        - tvůj, tvoje
        - náš, naše, naši
        - Tom → Tomův, Tomova, Tomovo
        - Sára → Sářin, Sářina, Sářino
  sentences:
    having-something.1:
      say: S Tom=tom | V má=have@have-with(mít) | O psa=dog+ACCUSATIVE@animate-object .
      also: S O V / O (S V)
      not: psa > pes / psu / psem @object-case(ACCUSATIVE)
    having-something.2:
      say: V mám=have+i@have-with(mít) | O staršího=old+COMPARATIVE bratra=older-brother+ACCUSATIVE@animate-object .
      also: O V
      not: staršího bratra > starší bratr / staršího bratr @animate-object / starší bratra @adjective-agrees
    having-something.3:
      say: V máte=have+you+POLITE@have-with(mít) | O děti=child+PLURAL ?
      also: O V
      not: máte děti > máš děti @form-matches-listener / máte dětem / máte dětmi @object-case(ACCUSATIVE)
    having-something.4:
      say: V mají=have+they@have-with(mít) | O dceru=daughter+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V
      not: dceru > dcera / dceře / dcerou @object-case(ACCUSATIVE)
    having-something.5:
      say: V nemáme=not+have+we@negative-in-verb | O auto=car .
      also: O V
      not: nemáme auto > ne máme auto / máme ne auto @negative-in-verb / nemáme autu @object-case(ACCUSATIVE)
    whose-it-is.1:
      say: S to=this:to | V je=be | C moje=my@possessive-agrees rodina=family .
      also: V S C
      not: moje > můj / moji / mého @possessive-agrees
    whose-it-is.2:
      say: S Omar=omar | V je=be | C Sářin=sara+POSSESSIVE@owner-before-thing manžel=husband .
      also: C V S
      not: Sářin > Sářina / Sářino @possessive-agrees / Sára @form-needed(POSSESSIVE)
    whose-it-is.3:
      say: V je=be | S to=this:to | C tvůj=your@possessive-agrees deštník=umbrella ?
      also: S V C
      not: tvůj > tvoje / tvá @possessive-agrees / ty @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S její=her@owner-before-thing matka=mother | V je=be | C zdravotní_sestra=nurse .
      also: C V S
    whose-it-is.5:
      say: S naši=our@possessive-agrees rodiče=parent+PLURAL | V mají=have | O farmu=farm+ACCUSATIVE .
      also: S O V / O (S V)
      not: naši > náš / našeho @possessive-agrees / nás @form-needed(POSSESSIVE)
    story.1:
      say: S Mia=mia | V najde=find | P v=in knize=book pana_Silvy=mr-silva+GENITIVE@owner-case(GENITIVE) | O@focus-last fotku=photo .
    story.2:
      say: P na=on>in fotce=photo | V@verb-before-new-subject je=be | S@new-subject-last mladý=young muž=man na=on motorce=motorcycle .
    story.3:
      say: S to=this:to | V je=be | C váš=your:váš syn=son ?
    story.4:
      say: X ne=no , | C@topic-first to=that:to | V jsem=be | S@focus-last já=i !
    story.5:
      say: S ta=that motorka=motorcycle | V je=be | P v=in mé=my garáži=garage | L2 a=and | S2 já=i | V2 mám=have | O2 klíč=key .
      clauses: 2=main
    story.6:
      say: V máte=have+you+POLITE | T dnes=today | O čas=time ?
    story.7:
      say: T odpoledne=afternoon | V vidí=see | S sousedé=neighbor+PLURAL | O Miu=mia a=and pana_Silvu=mr-silva | P na=on motorce=motorcycle !
  questions:
    - Kde najde Mia fotku? | V knize. | V tašce. | V garáži.
    - Kdo je ten muž na fotce? | Pan Silva. | Syn pana Silvy. | Sářin manžel.

at-home:
  title: Doma
  patterns:
    describing-things:
      name: Jaké co je
      shape: S je C
      notes: complement-after-verb adjective-agrees
      forms:
        - dům je malý
        - voda je studená
        - auto je malé
        - ručníky jsou čisté
    what-is-there:
      name: Co kde je
      shape:
        - P je S
        - P není S
      notes: existence-with(je) place-first new-subject-last
      forms:
        - je → jsou
        - není → nejsou
  sentences:
    describing-things.1:
      say: S kuchyně=kitchen | V je=be | C malá=small+FEMININE@adjective-agrees .
      also: C V S
      not: malá > malý / malé / malí @noun-gender(kuchyně,FEMININE)
    describing-things.2:
      say: S voda=water | V je=be | C studená=cold+FEMININE@adjective-agrees .
      also: C V S
      not: studená > studený / studené @adjective-agrees / studenou @complement-case(NOMINATIVE)
    describing-things.3:
      say: S váš=your:váš+POLITE dům=house | V je=be | C krásný=beautiful+MASCULINE@adjective-agrees !
      also: C V S
      not: krásný > krásná / krásné / krásně @adjective-agrees
    describing-things.4:
      say: V jsou=be | S [ ty=that ] ručníky=towel+PLURAL | C čisté=clean+PLURAL@adjective-agrees ?
      also: S V C / V C S
    describing-things.5:
      say: V jsem=be+i | C velmi=very unavená=tired+FEMININE@form-matches-speaker .
      also: unavená jsem velmi.
      not: unavená > unavený @form-matches-speaker / unavené / unaveně @adjective-agrees
    what-is-there.1:
      say: P na=on>in zahradě=garden+LOCATIVE | V je=be>exist@existence-with(je) | S@new-subject-last strom=tree .
      also: S V P
      not: je strom > jsou strom @verb-agrees / je stromu / je stromem @subject-case(NOMINATIVE)
    what-is-there.2:
      say: P na=on polici=shelf+LOCATIVE | V jsou=be>exist@existence-with(jsou) | S@new-subject-last hrnky=cup+PLURAL .
      also: S V P
      not: jsou > je / být / jsme @verb-agrees
    what-is-there.3:
      say: V je=be>exist@existence-with(je) | P v=in koupelně=bathroom+LOCATIVE | S@new-subject-last sprcha=shower ?
      also: P V S / V S P
    what-is-there.4:
      say: P v=in ledničce=fridge+LOCATIVE | V není=not+be>not+exist@absence-with(není) | S@new-subject-last [ žádné=none ] mléko=milk .
      also: P S V / S (P V) / V S P
      not: není > je @negative-concord(žádné) / nejsou @verb-agrees / ne je @form-of-word(je,není)
    what-is-there.5:
      say: P v=in mém=my pokoji=room+LOCATIVE | V je=be>exist@existence-with(je) | S@new-subject-last myš=mouse !
      also: S V P
    story.1:
      say: S Miin=mia+POSSESSIVE byt=apartment | V je=be | C hezký=nice , | L2 ale=but | V2 nejsou=not+be>not+exist | P2 v=in něm=it:on | S2@new-subject-last žádné=none židle=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T dnes=today | V má=have+she>be+her | O narozeniny=birthday | L2 a=and | V2 je=be+she | C2 sama=alone .
      clauses: 2=main
    story.3:
      say: T večer=evening | V slyší=hear+she | O nějaký=some hluk=noise .
    story.4:
      say: P za=behind>at dveřmi=door | V jsou=be>exist | S@new-subject-last lidé=people !
    story.5:
      say: V@verb-before-object jsou=be | S@clitic-second to=it>they | C její=her sousedé=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V nese=carry>bring | O dort=cake | L2 a=and | S2 každý=everyone:každý | V2 nese=carry>bring | O2 jednu=one židli=chair .
      clauses: 2=main
    story.7:
      say: T teď=now | V je=be | S byt=apartment | C plný=full | L2 a=and | S2 Mia=mia | V2 je=be | C2 šťastná=happy .
      clauses: 2=main
  questions:
    - Kdo je za dveřmi? | Miini sousedé. | Miini rodiče. | Miin starší bratr.
    - Co každý nese? | Židli. | Hrnek. | Knihu.

food:
  title: Jídlo
  patterns:
    liking-things:
      name: Co máme rádi
      shape:
        - mám rád O
        - mám ráda O
        - S se mi líbí
      notes: like-with(mít_rád) adjective-agrees liked-thing-is-subject(líbit_se)
      forms:
        - on má rád
        - ona má ráda
        - my máme rádi
    wanting-and-ordering:
      name: Co chceme a jak si objednat
      shape:
        - chci O
        - chtěl bych O
        - chtěla bych O
      notes: want-with(chtít) request-with(chtěl_bych) clitic-second
      forms:
        - chtít → chci, chceš, chce, chceme, chcete, chtějí
        - chci → chtěl bych, chtěla bych
        - chceme → chtěli bychom
  sentences:
    liking-things.1:
      say: V mám=have+i>like+i | Vc ráda=like+FEMININE@form-matches-speaker | O čokoládu=chocolate+ACCUSATIVE .
      also: O V Vc / V O Vc / Vc V O
      not: ráda čokoládu > rád čokoládu @form-matches-speaker / ráda čokoláda / ráda čokoládou @object-case(ACCUSATIVE)
    liking-things.2:
      say: V máš=have+you>like+you | Vc ráda=like+FEMININE@form-matches-listener | O sýr=cheese ?
      also: O V Vc / V O Vc
      not: máš ráda > máš rád / máš rádi @form-matches-listener / jsi ráda @like-with(mít_rád)
    liking-things.3:
      say: S moje=my dcera=daughter | V nemá=not+have>not+like | Vc ráda=like+FEMININE@like-with(mít_rád) | O zeleninu=vegetable+ACCUSATIVE .
      also: (S O) (V Vc) / O V S Vc / S V O Vc / O V Vc S / S Vc V O
      not: ráda zeleninu > rád zeleninu / rádi zeleninu @word-agrees-with(ráda,dcera) / ráda zelenina @object-case(ACCUSATIVE)
    liking-things.4:
      say: S tahle=this:tenhle restaurace=restaurant | Vb se=REFLEXIVE | E nám=we+DATIVE@experiencer-case(DATIVE) | V líbí=like:líbit_se@liked-thing-is-subject(líbit_se) .
      also: V Vb E S / E Vb (V S)
      not: se nám líbí > se nám líbíme @liked-thing-is-subject(líbit_se) / se my líbí @experiencer-case(DATIVE) / nám se líbí @clitic-cluster
    liking-things.5:
      say: S děti=child+PLURAL | V milují=love@like-with(milovat) | O zmrzlinu=ice-cream+ACCUSATIVE .
      also: S O V / O (S V)
    wanting-and-ordering.1:
      say: V chci=want+i@want-with(chtít) | O sendvič=sandwich .
      also: O V
      not: chci sendvič > chtím sendvič @stem-changes(chtít) / chtít sendvič @verb-agrees / chci sendvičem @object-case(ACCUSATIVE)
    wanting-and-ordering.2:
      say: V chcete=want+you+POLITE@want-with(chtít) | O cukr=sugar ?
      also: O V
      not: chcete > chceš @form-matches-listener / chtíte @stem-changes(chtít) / jste chcete @word-not-needed(jste)
    wanting-and-ordering.3:
      say: S [ ona=she ] | V nechce=not+want@negative-in-verb | O rýži=rice+ACCUSATIVE .
      also: S O V / O (S V)
      not: nechce rýži > nechce rýžu @object-case(ACCUSATIVE) / nechci rýži / nechceš rýži @verb-agrees
    wanting-and-ordering.4:
      say: V chtěla=want+FEMININE | Vb bych=CONDITIONAL+i@request-with(chtěla_bych) | O salát=salad , | X [ prosím=please ] .
      also: V Vb X O / X , V Vb O / O Vb V , X / O Vb X V
      not: chtěla bych > bych chtěla @clitic-second / chtěl bych @form-matches-speaker / chtít bych @form-needed(PARTICIPLE)
    wanting-and-ordering.5:
      say: V chtěli=want+PLURAL | Vb bychom=CONDITIONAL+we@request-with(chtěli_bychom) | O džus=juice , | X [ prosím=please ] .
      also: V Vb X O / X , V Vb O / O Vb V , X / O Vb X V
      not: chtěli bychom > bychom chtěli @clitic-second / chtěli bych / chtěl bychom @verb-agrees
    story.1:
      say: S Sára=sara | V má=have>be | O hlad=hunger>hungry | L2 a=and | V2 chce=want | O2 polévku=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V vaří=cook , | L2 ale=but | S2 jeho=his polévka=soup | V2 je=be | C2 velmi=very slaná=salty .
      clauses: 2=main
    story.3:
      say: V chutná=like:chutnat@liked-thing-is-subject(chutnat) | E ti=you+DATIVE | S moje=my polévka=soup ?
    story.4:
      say: V@verb-before-new-subject líbí=like:líbit_se | Vb se=REFLEXIVE | E mi=i+DATIVE | S@focus-last ta=that miska=bowl .
    story.5:
      say: S Omar=omar | O@topic-before-comment polévku=soup | V@focus-last ochutná=taste-verb | L2 a=and | V2 volá=call:volat | P2 do=to restaurace=restaurant .
      clauses: 2=main
    story.6:
      say: V chtěli=want | Vb bychom=CONDITIONAL+we | O pizzu=pizza , | X prosím=please .
    story.7:
      say: S číšník=waiter | T už=already | O@topic-before-comment jejich=their adresu=address | V@focus-last zná=know:znát .
  questions:
    - Co se Sáře líbí? | Miska. | Polévka. | Chléb.
    - Co Omar objednává? | Pizzu. | Salát. | Rýži.

shopping:
  title: Nakupování
  patterns:
    what-kind:
      name: Jaký, jaká, jaké
      shape:
        - V nový O
        - V novou O
        - V nové O
      notes: adjective-before-noun adjective-agrees
      forms:
        - bílá košile → bílou košili
        - velký dům → velký dům
        - nové boty → nové boty
    counting-and-amounts:
      name: Počet a množství
      shape:
        - V tři O
        - V šest O
        - V hodně O
      notes: word-before-noun(tři) number-takes-form(tři,PLURAL) number-takes-form(šest,GENITIVE)
      forms:
        - jedna láhev
        - dvě, tři, čtyři láhve
        - pět, šest, hodně láhví
        - dva obchody, dvě láhve, dvě vejce
  sentences:
    what-kind.1:
      say: V chci=want+i | O bílou=white+ACCUSATIVE@adjective-agrees košili=shirt .
      also: O V
      not: bílou > bílá / bílý / bílé @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V potřebuje=need | O nové=new@adjective-before-noun boty=shoe+PLURAL .
      also: S O V / O (S V)
      not: nové > nová / novou / noví @adjective-agrees
    what-kind.3:
      say: V máte=have+you+POLITE | O velkou=big+ACCUSATIVE@adjective-agrees krabici=box ?
      also: O V
      not: velkou > velká / velký / velké @adjective-agrees
    what-kind.4:
      say: V@verb-before-new-subject líbí=like:líbit_se | Vb se=REFLEXIVE | E jí=she+DATIVE | S [ ty=that ] červené=red@adjective-before-noun šaty=dress .
      also: S Vb E V / E Vb (V S)
    what-kind.5:
      say: S to=that:to | V je=be | C dobrá=good+FEMININE@adjective-agrees cena=price .
      also: V S C
      not: dobrá > dobrý / dobré / dobře @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kupuje=buy:kupovat | O tři=three rajčata=tomato+PLURAL@number-takes-form(tři,PLURAL) .
      also:
        - S O V / O (S V)
        - rajčata kupuje Tom tři.
      not: rajčata > rajče / rajčete @number-takes-form(tři,PLURAL) / rajčat @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: V potřebujeme=need+we | O šest=six vajec=egg+PLURAL+GENITIVE@number-takes-form(šest,GENITIVE) .
      also:
        - O V
        - vajec potřebujeme šest.
      not: vajec > vejce / vejci / vejcím @number-takes-form(šest,GENITIVE)
    counting-and-amounts.3:
      say: V chtěl=want | Vb bych=CONDITIONAL+i | O dvě=two+FEMININE@word-agrees-with(dvě,láhev) láhve=bottle+PLURAL vody=water+GENITIVE .
      also: O Vb V
      not: dvě láhve vody > dva láhve vody @noun-gender(láhev,FEMININE) / dvě láhev vody @plural-form / dvě láhve voda @number-takes-form(láhev,GENITIVE)
    counting-and-amounts.4:
      say: P v=in téhle=this:tenhle ulici=street | V je=be>exist | S@new-subject-last hodně=many:hodně obchodů=store+PLURAL+GENITIVE@number-takes-form(hodně,GENITIVE) .
      also:
        - S V P
        - v téhle ulici je obchodů hodně.
        - obchodů je v téhle ulici hodně.
      not: obchodů > obchody / obchod / obchodech @number-takes-form(hodně,GENITIVE)
    counting-and-amounts.5:
      say: V mám=have+i | O trochu=a-little peněz=money+GENITIVE@number-takes-form(trochu,GENITIVE) .
      also:
        - O V
        - peněz mám trochu.
    story.1:
      say: S Leo=leo | V chce=want | O nový=new kabát=coat .
    story.2:
      say: V je=be+he | M s=with Miou=mia | P v=in drahém=expensive obchodě=store .
    story.3:
      say: S Leo=leo | Vb si=REFLEXIVE | V zkouší=try-on | O pět=five černých=black kabátů=coat+GENITIVE a=and čtyři=four modré=blue .
    story.4:
      say: S tyhle=this:tenhle kabáty=coat+PLURAL | Vb se=REFLEXIVE | E mu=he+DATIVE | V nelíbí=not+like:líbit_se .
    story.5:
      say: T potom=then | V vidí=see+he | P na=on židli=chair | O@focus-last hnědý=brown kabát=coat .
    story.6:
      say: V chci=want+i | O tenhle=this:tenhle krásný=beautiful kabát=coat !
    story.7:
      say: X Leo=leo+VOCATIVE , | S to=that:to | V je=be | C tvůj=your starý=old kabát=coat .
  questions:
    - Kolik černých kabátů si Leo zkouší? | Pět. | Čtyři. | Dva.
    - Který kabát se Leovi líbí? | Jeho starý kabát. | Modrý kabát. | Miin kabát.

getting-to-know-you:
  title: Seznamujeme se
  patterns:
    asking-what-who:
      name: Otázky co a kdo
      shape:
        - co V ?
        - kdo V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Otázky kde a kdy
      shape:
        - kde V S ?
        - kdy V S ?
      notes: question-word-first verb-after-question-word word-for-this-sense(kde,kam)
  sentences:
    asking-what-who.1:
      say: O co=what@question-word-first | V studuješ=study+you ?
      not: co studuješ > co jsi studuješ @word-not-needed(jsi) / co děláš studovat @word-not-needed(děláš) / kdo studuješ @word-for-this-sense(co,kdo)
    asking-what-who.2:
      say: M jak=how>what@fixed-expression(jak_se_jmenujete) | Vb se=REFLEXIVE | V@verb-after-clitics jmenujete=call-name:jmenovat_se+you>your+name ?
      not: jak se jmenujete > co se jmenujete @word-for-this-sense(jak,co) / jak jmenujete se @clitic-second / jak jmenujete @reflexive-verb(se)
    asking-what-who.3:
      say: C kdo=who@question-word-first | V je=be | S ta=that vysoká=tall žena=woman ?
      also: S V C
      not: kdo > koho / komu @complement-case(NOMINATIVE) / který @word-for-this-sense(kdo,který)
    asking-what-who.4:
      say: O co=what@question-word-first | V znamená=mean | S tohle=this:tenhle slovo=word ?
      also: O S V
    asking-what-who.5:
      say: S kdo=who@question-word-first | V má=have | O otázku=question+ACCUSATIVE ?
      not: kdo má > koho má @subject-case(NOMINATIVE) / kdo mají / kdo mít @verb-agrees
    asking-where-when.1:
      say: P kde=where@question-word-first | V bydlíš=live:bydlet+you ?
      not: kde bydlíš > kam bydlíš @word-for-this-sense(kde,kam) / kde jsi bydlíš @word-not-needed(jsi) / v kde bydlíš @word-not-needed(v)
    asking-where-when.2:
      say: T kdy=when@question-word-first | V začíná=start:začínat | S [ ta=that ] oslava=party ?
      also: T S V
      not: kdy začíná > když začíná @word-for-this-sense(kdy,když) / kdy začínají @verb-agrees / kdy je začíná @word-not-needed(je)
    asking-where-when.3:
      say: P kde=where@question-word-first | V je=be | S toaleta=restroom ?
      not: kde je > kam je @word-for-this-sense(kde,kam) / kde @word-needed(je) / kde jsou @verb-agrees
    asking-where-when.4:
      say: T kdy=when@question-word-first | V zavírá=close:zavírat | S knihovna=library ?
      also: T S V
    asking-where-when.5:
      say: P kde=where@question-word-first | V jsou=be | S naši=our hosté=guest+PLURAL ?
    story.1:
      say: S Leo=leo | V mluví=talk | P ve=in vlaku=train | M s=with nějakou=some ženou=woman .
    story.2:
      say: P kde=where | V pracujete=work+you+POLITE ?
    story.3:
      say: V pracuju=work+i | P v=in kanceláři=office | Pb blízko=near starého=old mostu=bridge .
    story.4:
      say: P tam=there | V pracuje=work | X i=also:i | S@new-subject-last moje=my mladší_sestra=younger-sister | L2 a=and | S2 její=her šéfová=boss:šéfová | V2 je=be | C2 velmi=very přísná=strict !
      clauses: 2=main
    story.5:
      say: M jak=how>what | Vb se=REFLEXIVE | V@verb-after-clitics jmenuje=call-name:jmenovat_se>name | S vaše=your:váš mladší_sestra=younger-sister ?
    story.6:
      say: V jmenuje=call-name:jmenovat_se+she>her+name | Vb se=REFLEXIVE | C Mia=mia .
    story.7:
      say: C@topic-first ta=that její=her velmi=very přísná=strict šéfová=boss:šéfová | V jsem=be | S@focus-last já=i .
  questions:
    - Kde je ta kancelář? | Blízko mostu. | Blízko knihovny. | Blízko hotelu.
    - Kdo je ta žena ve vlaku? | Miina šéfová. | Miina lékařka. | Miina sousedka.

in-town:
  title: Ve městě
  patterns:
    going-and-coming:
      name: Kam a odkud
      shape:
        - S V do P
        - S V na P
        - S V z P
      notes: preposition-takes-case(do,GENITIVE) preposition-takes-case(na,ACCUSATIVE) source-marker(z)
      forms:
        - kancelář → do kanceláře, z kanceláře
        - trh → na trh, z trhu
        - jít → jdu, jde
        - jet → jedu, jede
        - chodit → chodím, chodí
    giving-instructions:
      name: Dáváme pokyny
      shape:
        - V O !
        - V+te O !
        - ne+V O !
      notes: command-form form-matches-listener negative-command-with(ne-)
      forms:
        - počkat → počkej, počkejte
        - otevřít → otevři, otevřete
        - zapomenout → nezapomeň, nezapomeňte
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V jde=go | P na=to:na@destination-marker(na) trh=market+ACCUSATIVE .
      also: S P V / P (S V)
      not: na trh > v trh / do trh @destination-marker(na) / trh @word-needed(na)
    going-and-coming.2:
      say: S tenhle=this:tenhle vlak=train | V jede=go:jet>come | P z=from@source-marker(z) Paříže=paris+GENITIVE .
      also: S P V / P (S V)
      not: Paříže > Paříž / Paříži / Paříží @preposition-takes-case(z,GENITIVE)
    going-and-coming.3:
      say: V jede=go:jet@motion-verb-kind(jet) | S tenhle=this:tenhle autobus=bus | P na=to:na@destination-marker(na) letiště=airport ?
      also: (V S P)
    going-and-coming.4:
      say: T v=on:v sobotu=saturday | V chodíme=go:chodit+we@motion-verb-kind(chodit) | P na=to:na@destination-marker(na) pláž=beach+ACCUSATIVE .
      also: (T V P)
      not: na pláž > do pláž @destination-marker(na) / pláž @word-needed(na) / na pláží @destination-case(ACCUSATIVE)
    going-and-coming.5:
      say: V chodím=go:chodit+i>walk+i | M [ pěšky=walk ] | P z=from@source-marker(z) nádraží=station | Pb do=to@destination-marker(do) kanceláře=office+GENITIVE .
      also: (P-Pb V M) / P (V M) Pb / P V Pb M / Pb V (P M)
      not: do kanceláře > do kancelář / do kanceláři @preposition-takes-case(do,GENITIVE) / v kanceláře @destination-marker(do)
    giving-instructions.1:
      say: V otevřete=open+IMPERATIVE+POLITE@command-form | X [ prosím=please ] | O dveře=door .
      also: (V O) , X / X , (V O) / O X V
      not: otevřete > otevři @form-matches-listener / otevříte / otevřte @command-form
    giving-instructions.2:
      say: P na=on>at rohu=corner | V zahněte=turn+IMPERATIVE+POLITE@command-form | Pb doprava=right-direction .
      also: V (P Pb) / Pb V P
    giving-instructions.3:
      say: V podívej=look:podívat_se+IMPERATIVE@command-form | Vb se=REFLEXIVE | O na=on>at mapu=map .
      also: O Vb V
      not: podívej se > se podívej @clitic-second / podívat se @command-form / podívejte se @form-matches-listener
    giving-instructions.4:
      say: V nezapomeň=not+forget+IMPERATIVE@negative-command-with(ne-) | Vb [ si=REFLEXIVE ] | O lístek=ticket !
      also: O Vb V
      not: nezapomeň > ne zapomeň / zapomeň ne @negative-in-verb / nezapomeňte @form-matches-listener
    giving-instructions.5:
      say: V počkejte=wait:počkat+IMPERATIVE+PLURAL@command-form | X [ prosím=please ] | P tady=here .
      also: (V P) , X / X , (V P) / P X V
      not: počkejte > počkej @form-matches-listener / počkajte / počkate @command-form
    story.1:
      say: S Mia=mia | V jde=go | M s=with Tomovým=tom+POSSESSIVE psem=dog | P do=to parku=park .
    story.2:
      say: V zapomene=forget+she | O cestu=way-route domů=home:domů | L2 a=and | V2 volá=call:volat | R2 Tomovi=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: V neboj=not+worry+IMPERATIVE | Vb se=REFLEXIVE , | V2 jdi=go+IMPERATIVE>follow | P2 za=behind psem=dog .
      clauses: 2=main
    story.4:
      say: S pes=dog | V běží=run | P z=from parku=park | Pb na=to:na trh=market .
    story.5:
      say: P tam=there | V sedí=sit | L2 a=and | V2 dívá=look | V2b se=REFLEXIVE | O2 na=on>at velkou=big kost=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V čeká=wait | T deset=ten minut=minute | L2 a=and | T2 potom=then | O2@topic-before-comment tu=that kost=bone | V2@focus-last koupí=buy .
      clauses: 2=main
    story.7:
      say: T teď=now | Vb si=REFLEXIVE | S pes=dog | O@topic-before-comment cestu=way-route domů=home:domů | V@focus-last pamatuje=remember !
  questions:
    - Kam běží pes? | Na trh. | Na nádraží. | Na pláž.
    - Co Mia koupí? | Kost. | Mapu. | Lístek.

free-time:
  title: Volný čas
  patterns:
    being-able:
      name: Co umíme a můžeme
      shape:
        - umím V+t
        - můžu V+t
      notes: skill-or-possibility(umět,moct) verb-form-after(umět,INFINITIVE)
      forms:
        - umět → umím, umíš, umí
        - moct → můžu, můžeš, může, můžeme
    how-often:
      name: Jak často
      shape:
        - S často V
        - V každý T
      notes: frequency-before-verb present-for-habit
      forms:
        - vždycky, často, někdy
        - každý den
        - jednou týdně
  sentences:
    being-able.1:
      say: V umím=can:umět+i@skill-or-possibility(umět,moct) | Vc plavat=swim+INFINITIVE .
      also: Vc V
      not: plavat > plavu / plave / plaval @verb-form-after(umím,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V umí=can:umět@ability-with(umět) | Vc hrát=play-music+INFINITIVE | O na=on@verb-takes-preposition(hrát,na) kytaru=guitar .
      also: S (V Vc O) / O (S V Vc) / Vc O (V S)
      not: hrát na kytaru > hraje na kytaru @verb-form-after(umí,INFINITIVE) / hrát v kytaru @verb-takes-preposition(hrát,na) / hrát na kytara @preposition-takes-case(na,ACCUSATIVE)
    being-able.3:
      say: V umíš=can:umět+you@skill-or-possibility(umět,moct) | Vc tančit=dance+INFINITIVE ?
      also: Vc V
      not: umíš tančit > umíš tančíš @verb-form-after(umíš,INFINITIVE) / víš tančit @word-for-this-sense(umět,vědět) / znáš tančit @word-for-this-sense(umět,znát)
    being-able.4:
      say: S [ můj=my ] otec=father | V neumí=not+can:umět@negative-in-verb | Vc zpívat=sing+INFINITIVE .
      also: S Vc V / Vc (S V) / V S Vc
    being-able.5:
      say: V můžeme=can+we@skill-or-possibility(umět,moct) | Vc přijít=come+INFINITIVE | T zítra=tomorrow .
      also: V T Vc / T (V Vc) / Vc V T
    how-often.1:
      say: S Leo=leo | T často=often@frequency-before-verb | V cestuje=travel .
      also: S V T / T (S V)
      not: často > častý / častá / časté @form-needed(ADVERBIAL)
    how-often.2:
      say: V čtu=read+i | T@focus-last každý=every@time-case(ACCUSATIVE) den=day .
      also: T V
      not: každý den > každá den / každé den @noun-gender(den,MASCULINE) / každý dne @time-case(ACCUSATIVE)
    how-often.3:
      say: T někdy=sometimes@frequency-before-verb | Vb se=REFLEXIVE | V@verb-after-clitics díváme=watch:dívat_se+we | O na=on staré=old filmy=movie+PLURAL .
      also: T Vb O V / V Vb T O / O Vb (T V)
      not: někdy se díváme > někdy díváme se / se někdy díváme @clitic-second / někdy díváme @reflexive-verb(se)
    how-often.4:
      say: P v=in autě=car | T vždycky=always@frequency-before-verb | V poslouchá=listen+she | O hudbu=music+ACCUSATIVE .
      also: (P T V) O / (T V) O P / O (T V) P / O P (T V) / V O (T P) / P V O T / O V P T / P (T O) V / T P O V
    how-often.5:
      say: V hrají=play+they | O tenis=tennis | T@focus-last jednou=once týdně=every+week:týdně@fixed-expression(jednou_týdně) .
      also: (V O T)
      not: jednou týdně > jeden týdně / jednou týden / jedna týdně @fixed-expression(jednou_týdně)
    story.1:
      say: S Nina=nina | T často=often | V chodí=go:chodit | P k=to:k řece=river , | L2 ale=but | V2 neumí=not+can:umět+she | V2c plavat=swim .
      clauses: 2=main
    story.2:
      say: S pan_Silva=mr-silva | P tam=there | V plave=swim | T každé=every ráno=morning .
    story.3:
      say: V můžete=can+you+POLITE | O mě=i+ACCUSATIVE | Ob to=it | Vc naučit=teach ?
    story.4:
      say: "X ano=yes , | L ale=but | S já=i | Xb taky=also:taky | V potřebuju=need | O pomoc=help-noun : | V2 neumím=not+can:umět+i | V2c posílat=send:posílat | O2 fotky=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: T každou=every sobotu=saturday | M spolu=together | V trénují=practice-verb:trénovat+they .
    story.6:
      say: T teď=now | Tb už=already | S Nina=nina | V umí=can:umět | Vc plavat=swim .
    story.7:
      say: L a=and | S pan_Silva=mr-silva | V posílá=send:posílat | T každý=every den=day | O dvacet=twenty fotek=photo+GENITIVE své=his:svůj@own-possessive(svůj) kočky=cat !
  questions:
    - Jak často spolu Nina a pan Silva trénují? | Každou sobotu. | Každé ráno. | Každou neděli.
    - Co je na fotkách pana Silvy? | Jeho kočka. | Jeho zahrada. | Řeka.
