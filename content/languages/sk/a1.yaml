first-sentences:
  title: Prvé vety
  patterns:
    who-does-what:
      name: Kto čo robí
      shape:
        - S V O
        - V O
      notes: verb-agrees subject-in-verb object-after-verb
      forms:
        - ja → pijem, hovorím
        - ty → piješ, hovoríš
        - on, ona → pije, hovorí
        - my → pijeme, hovoríme
        - vy → pijete, hovoríte
        - oni → pijú, hovoria
    who-someone-is:
      name: Kto je kto
      shape:
        - S V C
        - V C
      notes: be-for-identity(byť) verb-agrees complement-case(NOMINATIVE)
      forms:
        - ja som, ty si, on je, ona je
        - my sme, vy ste, oni sú
        - lekár → lekárka
        - študent → študentka
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pije=drink@verb-agrees | O čaj=tea .
      also: S O V / O (S V)
      not: pije > pijem / pijú / piť @verb-agrees
    who-does-what.2:
      say: S [ ja=i ] | V hovorím=speak@subject-in-verb | M po_anglicky=english:po_anglicky .
      also: S M V / M V S
      not: hovorím > hovorí / hovoríš / hovoriť @verb-agrees
    who-does-what.3:
      say: V potrebujeme=need+we@subject-in-verb | O taxík=taxi .
      also: O V
      not: taxík > taxíkmi / taxíku / taxíkom @object-case(ACCUSATIVE)
    who-does-what.4:
      say: S Omar=omar | V kupuje=buy:kupovať@verb-agrees | O chlieb=bread .
      also: S O V / O (S V)
      not: kupuje > kupujem / kupujú / kupovať @verb-agrees
    who-does-what.5:
      say: S deti=child+PLURAL | V jedia=eat@verb-agrees | O jablká=apple+PLURAL .
      also: S O V / O (S V)
      not: jedia > je / jeme / jesť @verb-agrees
    who-someone-is.1:
      say: S Sára=sara | V je=be@be-for-identity(je) | C lekárka=doctor:lekárka+FEMININE .
      also: C V S
      not: je lekárka > lekárka @word-needed(je) / som lekárka @verb-agrees / je lekárku @complement-case(NOMINATIVE)
    who-someone-is.2:
      say: S [ ja=i ] | V som=be@subject-in-verb | C študentka=student:študentka+FEMININE@form-matches-speaker .
      not: som študentka > študentka @word-needed(som) / je študentka @verb-agrees / som študentku @complement-case(NOMINATIVE)
    who-someone-is.3:
      say: S [ on=he ] | V je=be@be-for-identity(je) | C učiteľ=teacher .
      not: je > som / sú / byť @verb-agrees
    who-someone-is.4:
      say: S [ my=we ] | V sme=be@subject-in-verb | C susedia=neighbor+PLURAL@plural-form .
      not: sme susedia > sme sused @plural-form / sú susedia / som susedia @verb-agrees
    who-someone-is.5:
      say: S [ ty=you ] | V si=be@verb-agrees | C umelkyňa=artist:umelkyňa+FEMININE@form-matches-listener !
      not: si > ste / je / som @verb-agrees
    story.1:
      say: S Tom=tom a=and Mia=mia | V sú=be | C susedia=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V varí=cook | O rybu=fish .
    story.3:
      say: S Mia=mia | V otvorí=open | O okno=window .
    story.4:
      say: S mačka=cat | V ukradne=steal | O rybu=fish !
    story.5:
      say: S Tom=tom a=and Mia=mia | Vb sa=REFLEXIVE@reflexive-verb(sa) | V smejú=laugh .
    story.6:
      say: V jedia=eat+they | O chlieb=bread .
      notes: subject-in-verb
    story.7:
      say: T teraz=now | V sú=be+they | C priatelia=friend+PLURAL .
      notes: subject-in-verb
  questions:
    - Kto otvorí okno? | Mia. | Tom. | Mačka.
    - Čo jedia Tom a Mia? | Chlieb. | Rybu. | Jablká.

daily-life:
  title: Bežný deň
  patterns:
    saying-when:
      name: Kedy sa to deje
      shape:
        - S V T
        - T V O
      notes: time-first focus-last time-marker(o)
      forms:
        - noc → v noci
        - nedeľa → v nedeľu
        - deväť → o deviatej
    saying-where:
      name: Kde to je
      shape:
        - S V v P
        - S V na P
      notes: place-after-verb preposition-takes-case(v,LOCATIVE) place-marker(na)
      forms:
        - nemocnica → v nemocnici
        - stôl → na stole
        - posteľ → pod posteľou
        - rieka → blízko rieky
  sentences:
    saying-when.1:
      say: S Nina=nina | V behá=run:behať@motion-verb-kind(behať) | T@focus-last ráno=in+morning .
      also: S T V / T (S V)
      not: ráno > v ráno @word-not-needed(v) / o ráno @word-not-needed(o) / do ráno @word-not-needed(do)
    saying-when.2:
      say: T dnes=today | V pracujem=work+i@subject-in-verb .
      also: V T
      not: dnes > v dnes @word-not-needed(v) / o dnes @word-not-needed(o) / pri dnes @word-not-needed(pri)
    saying-when.3:
      say: S banka=bank | V otvára=open:otvárať | T@focus-last o=at:o@time-marker(o) deviatej=nine:deviaty [ hodine=oclock ] .
      also: S T V / T (S V)
      not: o deviatej > s deviatej / na deviatej @time-marker(o) / o deväť @form-of-word(deväť,deviatej)
    saying-when.4:
      say: T v=on:v@time-marker(v) nedeľu=sunday+ACCUSATIVE | V hrávame=play:hrávať+we@present-for-habit | O futbal=soccer .
      also: (T V O)
      not: v nedeľu > v nedeľa / v nedeli @time-case(ACCUSATIVE) / o nedeľu @time-marker(v)
    saying-when.5:
      say: S [ on=he ] | V píše=write | T@focus-last v=at:v@time-marker(v) noci=night+LOCATIVE .
      also: S T V / T (S V)
      not: v noci > v noc @time-case(LOCATIVE) / noci v @word-before-noun(v) / na noci @time-marker(v)
    saying-where.1:
      say: S Sára=sara | V pracuje=work | P v=in>at nemocnici=hospital+LOCATIVE@preposition-takes-case(v,LOCATIVE) .
      also: S P V / P (S V)
      not: nemocnici > nemocnica / nemocnicu / nemocnicou @preposition-takes-case(v,LOCATIVE)
    saying-where.2:
      say: V bývam=live+i | P blízko=near rieky=river+GENITIVE@preposition-takes-case(blízko,GENITIVE) .
      also: P V
      not: rieky > rieka / rieku / riekou @preposition-takes-case(blízko,GENITIVE)
      notes: subject-in-verb
    saying-where.3:
      say: S kľúče=key+PLURAL | V sú=be | P na=on@place-marker(na) stole=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: stole > stôl / stola / stolom @location-case(LOCATIVE)
    saying-where.4:
      say: S mačka=cat | V spí=sleep | P pod=under posteľou=bed+INSTRUMENTAL@preposition-takes-case(pod,INSTRUMENTAL) .
      also: S P V / P (S V)
      not: posteľou > posteľ / posteli / postele @preposition-takes-case(pod,INSTRUMENTAL)
    saying-where.5:
      say: V sme=be+we | P doma=at+home:doma@word-for-this-sense(doma,domov) .
      also: P V
      not: doma > v doma @word-not-needed(v) / na doma @word-not-needed(na) / domov @word-for-this-sense(doma,domov)
      notes: subject-in-verb
    story.1:
      say: S Omar=omar | V pracuje=work | P v=in>at škole=school .
    story.2:
      say: T dnes=today | Vb sa=REFLEXIVE | V@verb-after-clitics zobudí=wake-up+he | Tb@focus-last neskoro=late-adv .
    story.3:
      say: V raňajkuje=eat:raňajkovať+breakfast+he | P v=in>on autobuse=bus .
    story.4:
      say: T o=at:o ôsmej=eight:ôsmy+oclock | V je=be+he | P v=in triede=classroom .
    story.5:
      say: L ale=but | S deti=child+PLURAL | P tam=there | V nie=not sú=be .
    story.6:
      say: T o=at:o deviatej=nine:deviaty+oclock | V volá=call:volať | S@new-subject-last Sára=sara .
    story.7:
      say: X Omar=omar , | T dnes=today | V je=be | S@new-subject-last sviatok=holiday !
  questions:
    - Kde Omar raňajkuje? | V autobuse. | Doma. | V škole.
    - Kedy volá Sára? | O deviatej. | O ôsmej. | V noci.

yes-and-no:
  title: Áno a nie
  patterns:
    saying-no:
      name: Ako povedať nie
      shape:
        - S ne+V O
        - S nie je C
      notes: negative-in-verb word-before-word(nie,je)
      forms:
        - jem → nejem
        - pije → nepije
        - je → nie je
        - sme → nie sme
    yes-no-questions:
      name: Otázky na áno alebo nie
      shape:
        - V O ?
        - V S P ?
      notes: question-by-intonation verb-first-in-question polite-you(vy)
      forms:
        - ty → hovoríš?
        - vy → hovoríte?
  sentences:
    saying-no.1:
      say: V nejem=not+eat+i@negative-in-verb | O mäso=meat .
      also: O V
      not: nejem > nie jem / jem nie / nie jesť @negative-in-verb
    saying-no.2:
      say: S Mia=mia | V nepije=not+drink@negative-in-verb | O kávu=coffee+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S O V / O (S V)
      not: nepije kávu > nie pije kávu / pije nie kávu @negative-in-verb / nepije káva @object-case(ACCUSATIVE)
    saying-no.3:
      say: X prepáčte=sorry , | V nerozumiem=not+understand+i@negative-in-verb .
      also: V , X
      not: nerozumiem > nie rozumiem / rozumiem nie / nie rozumieť @negative-in-verb
    saying-no.4:
      say: S [ my=we ] | V nie=not@word-before-word(nie,sme) sme=be | C turisti=tourist+PLURAL .
      also: (S C) V
      not: nie sme > sme nie @word-before-word(nie,sme) / nie @word-needed(sme) / nie sú @verb-agrees
    saying-no.5:
      say: S telefón=phone | V nie=not@word-before-word(nie,je) je=be | P v=in taške=bag .
      also: S P V / P (S V)
      not: nie je > je nie @word-before-word(nie,je) / nie @word-needed(je) / nie sú @verb-agrees
    yes-no-questions.1:
      say: V hovoríte=speak+you:vy+POLITE@polite-you(hovoríte) | M po_anglicky=english:po_anglicky ?
      also: M V
      not: hovoríte > hovoríš @form-matches-listener / ste hovoríte @word-not-needed(ste) / robíte hovoríte @word-not-needed(robíte)
      notes: question-by-intonation
    yes-no-questions.2:
      say: V potrebuješ=need+you@question-by-intonation | O pomoc=help-noun ?
      also: O V
      not: potrebuješ > potrebujete @form-matches-listener / robíš potrebovať @question-by-intonation / potrebovať @verb-agrees
    yes-no-questions.3:
      say: V zastavuje=stop:zastavovať | P tu=here | S [ ten=that ] vlak=train ?
      also: (V P S)
      not: zastavuje > zastavujú / zastavovať @verb-agrees / je zastavuje @word-not-needed(je)
    yes-no-questions.4:
      say: V je=be@verb-first-in-question | S Leo=leo | P v=in>at hoteli=hotel+LOCATIVE ?
      also: S V P / V P S / P V S
    yes-no-questions.5:
      say: V poznajú=know:poznať+they@question-by-intonation | O [ tú=that ] adresu=address+ACCUSATIVE ?
      also: O V
      not: adresu > adresa / adrese / adresou @object-case(ACCUSATIVE)
    story.1:
      say: S mačka=cat | V nežerie=not+eat:žrať | L2 a=and | S2 pán_Silva=mr-silva | V2 volá=call:volať | R2 Sáre=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: V potrebuje=need | S mačka=cat | O lieky=medicine+PLURAL ?
    story.3:
      say: X prepáčte=sorry , | V neviem=not+know+i .
    story.4:
      say: T večer=in+evening | S Sára=sara | V vidí=see | O Toma=tom a=and mačku=cat | P v=in záhrade=garden .
    story.5:
      say: X Tom=tom , | S ty=you | O@topic-before-comment tú=that mačku=cat | V@focus-last kŕmiš=feed ?
    story.6:
      say: X áno=yes , | L a=and | S Mia=mia | O ju=she>cat | V kŕmi=feed | Xb@focus-last tiež=also:tiež .
    story.7:
      say: X pán_Silva=mr-silva , | S tá=that mačka=cat | V nepotrebuje=not+need | O lekára=doctor !
  questions:
    - Kde Sára vidí mačku? | V záhrade. | Pod posteľou. | Blízko rieky.
    - Kto kŕmi mačku? | Tom a Mia. | Sára a Omar. | Leo a Nina.

family:
  title: Rodina
  patterns:
    having-something:
      name: Čo kto má
      shape: S má O
      notes: have-with(mať) object-case(ACCUSATIVE) animate-object
      forms:
        - mám, máš, má, máme, máte, majú
        - dcéra → dcéru
        - brat → brata
        - auto → auto
    whose-it-is:
      name: Čie to je
      shape:
        - S je môj C
        - náš S V O
      notes: owner-before-thing possessive-agrees word-never-changes(jej)
      forms:
        - môj dom, moja rodina, moje auto
        - náš dom, naša rodina, naši rodičia
        - Sára → Sárin, Sárina
        - Tom → Tomov, Tomova
  sentences:
    having-something.1:
      say: S Tom=tom | V má=have@have-with(mať) | O psa=dog+ACCUSATIVE@animate-object .
      also: S O V / O V S
      not: psa > pes / psovi / psom @object-case(ACCUSATIVE)
    having-something.2:
      say: V mám=have+i@have-with(mať) | O staršieho=old+COMPARATIVE>older-brother brata=older-brother:brat+ACCUSATIVE@animate-object .
      also: O V
      not: staršieho brata > starší brat / staršieho brat @object-case(ACCUSATIVE) / starší brata @adjective-agrees
    having-something.3:
      say: V máte=have+you:vy+POLITE@polite-you(máte) | O deti=child+PLURAL ?
      also: O V
      not: máte deti > máš deti @form-matches-listener / máte detí / máte deťom @object-case(ACCUSATIVE)
    having-something.4:
      say: V majú=have+they@have-with(mať) | O dcéru=daughter+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V
      not: dcéru > dcéra / dcére / dcérou @object-case(ACCUSATIVE)
    having-something.5:
      say: V nemáme=not+have+we@negative-in-verb | O auto=car .
      also: O V
      not: nemáme > nie máme / máme nie @negative-in-verb / nemať @verb-agrees
    whose-it-is.1:
      say: S toto=this | V je=be | C moja=my+FEMININE@possessive-agrees rodina=family .
      also: C V S
      not: moja > môj / moje / moji @possessive-agrees
    whose-it-is.2:
      say: S Omar=omar | V je=be | C Sárin=sara+POSSESSIVE@owner-before-thing manžel=husband .
      also: C V S
      not: Sárin > Sára @form-of-word(Sára,Sárin) / Sárina / Sárino @possessive-agrees
    whose-it-is.3:
      say: V je=be | S toto=this | C tvoj=your+MASCULINE@possessive-agrees dáždnik=umbrella ?
      also: S V C
      not: tvoj > tvoja / tvoje @possessive-agrees / ty @form-of-word(ty,tvoj)
    whose-it-is.4:
      say: S jej=her@word-never-changes(jej) mama=mother | V je=be | C zdravotná_sestra=nurse .
      also: C V S
    whose-it-is.5:
      say: S naši=our+PLURAL@possessive-agrees rodičia=parent+PLURAL | V majú=have | O farmu=farm+ACCUSATIVE .
      also: S O V / O V S
      not: naši > náš / naša / naše @possessive-agrees
    story.1:
      say: S Mia=mia | V nájde=find | P v=in knihe=book pána_Silvu=mr-silva+GENITIVE@owner-case(GENITIVE) | O@focus-last fotku=photo .
    story.2:
      say: P na=on>in fotke=photo | V je=be | S@existing-thing-after-verb mladý=young muž=man | Pb na=on motorke=motorcycle .
    story.3:
      say: V je=be | S to=this:to | C váš=your:váš syn=son ?
    story.4:
      say: X nie=no , | S to=that | V som=be | C ja=i !
    story.5:
      say: S motorka=motorcycle | V je=be | P v=in mojej=my garáži=garage | L2 a=and | S2 ja=i | V2 mám=have | O2 kľúč=key .
      clauses: 2=main
    story.6:
      say: V máte=have+you:vy | T dnes=today | O čas=time ?
    story.7:
      say: T popoludní=in+afternoon | S susedia=neighbor+PLURAL | V vidia=see | O Miu=mia a=and pána_Silvu=mr-silva | P na=on motorke=motorcycle !
  questions:
    - Kde Mia nájde fotku? | V knihe. | V taške. | V garáži.
    - Kto je muž na fotke? | Pán Silva. | Syn pána Silvu. | Sárin manžel.

at-home:
  title: Doma
  patterns:
    describing-things:
      name: Aké to je
      shape: S je C
      notes: adjective-agrees complement-after-verb
      forms:
        - dom je malý
        - kuchyňa je malá
        - auto je malé
        - domy sú malé
    what-is-there:
      name: Čo kde je
      shape:
        - P je S
        - P sú S
        - P nie je S
      notes: place-first existence-with(je) new-subject-last
  sentences:
    describing-things.1:
      say: S kuchyňa=kitchen | V je=be | C malá=small+FEMININE@adjective-agrees .
      also: C V S
      not: malá > malý / malé / malí @adjective-agrees
    describing-things.2:
      say: S voda=water | V je=be | C studená=cold+FEMININE@adjective-agrees .
      also: C V S
      not: studená > studený / studené / studenú @adjective-agrees
    describing-things.3:
      say: S váš=your:váš+POLITE dom=house | V je=be | C krásny=beautiful+MASCULINE@adjective-agrees !
      also: C V S
      not: krásny > krásna / krásne / krásnu @adjective-agrees
    describing-things.4:
      say: V sú=be | S [ tie=that ] uteráky=towel+PLURAL | C čisté=clean+PLURAL@adjective-agrees ?
      also: S V C / V C S
      not: čisté > čistý / čistá / čistí @adjective-agrees
    describing-things.5:
      say: V som=be+i | C veľmi=very unavená=tired+FEMININE@form-matches-speaker .
      also:
        - veľmi som unavená.
        - unavená som veľmi.
      not: unavená > unavený @form-matches-speaker / unavené / unavení @adjective-agrees
    what-is-there.1:
      say: P v=in záhrade=garden | V je=exist@existence-with(je) | S@new-subject-last strom=tree .
      also: S V P
      not: je > sú / byť @verb-agrees / to je @word-not-needed(to)
    what-is-there.2:
      say: P na=on polici=shelf | V sú=exist@existence-with(sú) | S@new-subject-last šálky=cup+PLURAL .
      also: S V P
      not: sú > je / byť / sme @verb-agrees
    what-is-there.3:
      say: V je=exist@existence-with(je) | P v=in kúpeľni=bathroom | S@new-subject-last sprcha=shower ?
      also: P V S / V S P / S V P
      not: sprcha > sprchu / sprche / sprchou @subject-case(NOMINATIVE)
    what-is-there.4:
      say: P v=in chladničke=fridge | V nie=not@absence-with(nie_je) je=exist | S@new-subject-last [ žiadne=none ] mlieko=milk .
      also: P S V / S (P V)
      not: nie je > je @negative-concord(žiadne) / je nie @word-before-word(nie,je) / nie sú @verb-agrees
    what-is-there.5:
      say: P v=in mojej=my izbe=room | V je=exist@existence-with(je) | S@new-subject-last myš=mouse !
      also: S V P
    story.1:
      say: S Miin=mia+POSSESSIVE byt=apartment | V je=be | C pekný=nice , | L2 ale=but | V2 nie=not sú=exist | P2 tam=there | S2@new-subject-last žiadne=none stoličky=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: S Mia=mia>her | V má=have>be | T dnes=today | O narodeniny=birthday | L2 a=and | V2 je=be+she | C2 sama=alone .
      clauses: 2=main
    story.3:
      say: T večer=in+evening | V počuje=hear+she | O hluk=noise .
    story.4:
      say: P pri=at dverách=door | V sú=exist | S@new-subject-last ľudia=people !
    story.5:
      say: V sú=be | S@clitic-second to=it>they | C jej=her susedia=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V nesie=carry>bring | O tortu=cake | L2 a=and | S2 každý=everyone:každý | V2 nesie=carry>bring | O2 stoličku=chair .
      clauses: 2=main
    story.7:
      say: T teraz=now | V je=be | S byt=apartment | C plný=full | L2 a=and | S2 Mia=mia | V2 je=be | C2 šťastná=happy .
      clauses: 2=main
  questions:
    - Kto je pri dverách? | Miini susedia. | Miini rodičia. | Miin starší brat.
    - Čo každý nesie? | Stoličku. | Šálku. | Knihu.

food:
  title: Jedlo
  patterns:
    liking-things:
      name: Čo máte radi
      shape:
        - S má rád O
        - S má rada O
      notes: like-with(mať_rád) adjective-agrees object-case(ACCUSATIVE)
      forms:
        - Tom má rád
        - Mia má rada
        - my máme radi
    wanting-and-ordering:
      name: Čo chcete a ako si objednať
      shape:
        - chcem O
        - prosím si O
      notes: want-with(chcieť) object-case(ACCUSATIVE) request-with(prosím_si)
      forms:
        - chcem, chceš, chce, chceme, chcete, chcú
        - ryža → ryžu
        - chcem → chcel by som, chcela by som
  sentences:
    liking-things.1:
      say: V mám=have+i>like+i rada=like+FEMININE@like-with(mať_rád) | O čokoládu=chocolate+ACCUSATIVE .
      also:
        - O V
        - rada mám čokoládu.
        - mám čokoládu rada.
      not: rada čokoládu > rád čokoládu @form-matches-speaker / rada čokoláda / rada čokoládou @object-case(ACCUSATIVE)
    liking-things.2:
      say: V máš=have+you>like+you rada=like+FEMININE@form-matches-listener | O syr=cheese ?
      also:
        - O V
        - máš syr rada?
      not: máš rada > máš rád / máš radi @form-matches-listener / si rada @like-with(mať_rád)
    liking-things.3:
      say: S [ moja=my ] dcéra=daughter | V nemá=not+have>not+like rada=like+FEMININE@like-with(mať_rád) | O zeleninu=vegetable+ACCUSATIVE .
      also:
        - S O V / O (S V)
        - moja dcéra nemá zeleninu rada.
      not: rada > rád / rado / radi @word-agrees-with(rada,dcéra)
    liking-things.4:
      say: V máme=have+we>like+we radi=like+PLURAL@like-with(mať_rád) | O túto=this reštauráciu=restaurant+ACCUSATIVE .
      also:
        - O V
        - máme túto reštauráciu radi.
        - radi máme túto reštauráciu.
      not: túto reštauráciu > táto reštaurácia / túto reštaurácia @object-case(ACCUSATIVE) / tento reštauráciu @noun-gender(reštaurácia,FEMININE)
    liking-things.5:
      say: S deti=child+PLURAL | V milujú=love@like-with(milovať) | O zmrzlinu=ice-cream+ACCUSATIVE .
      also: S O V / O (S V)
    wanting-and-ordering.1:
      say: V chcem=want+i@want-with(chcieť) | O sendvič=sandwich .
      also: O V
      not: chcem sendvič > chcieť sendvič @verb-agrees / chcem sendviču / chcem sendvičom @object-case(ACCUSATIVE)
    wanting-and-ordering.2:
      say: V chcete=want+you:vy+POLITE@polite-you(chcete) | O cukor=sugar ?
      also: O V
      not: chcete > chceš @form-matches-listener / chcieť @verb-agrees / ste chcete @word-not-needed(ste)
    wanting-and-ordering.3:
      say: S [ ona=she ] | V nechce=not+want@want-with(chcieť) | O ryžu=rice+ACCUSATIVE .
      also: S O V / O (S V)
      not: ryžu > ryža / ryži / ryžou @object-case(ACCUSATIVE)
    wanting-and-ordering.4:
      say: V prosím=please+i>want+please+i@request-with(prosím_si) | Vb si=REFLEXIVE | O šalát=salad .
      also:
        - O Vb V
        - O , V ~Vb
        - V O ~Vb
      not: prosím si > si prosím @clitic-second / prosím sa @fixed-expression(prosím_si) / prosiť si @verb-agrees
    wanting-and-ordering.5:
      say: V chceli=want+PLURAL | Vb by=CONDITIONAL@request-with(by) sme=AUXILIARY+we | O džús=juice , | X [ prosím=please ] .
      also: X , V Vb O / V Vb , X , O / O Vb V , X
      not: by sme > sme by @word-before-word(by,sme) / by som / by sú @verb-agrees
    story.1:
      say: S Sára=sara | V je=be | C hladná=hungry | L2 a=and | V2 chce=want | O2 polievku=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V varí=cook , | L2 ale=but | S2 jeho=his polievka=soup | V2 je=be | C2 veľmi=very slaná=salty .
      clauses: 2=main
    story.3:
      say: V chutí=like:chutiť@liked-thing-is-subject(chutiť) | E ti=you+DATIVE | S moja=my polievka=soup ?
    story.4:
      say: V@verb-before-new-subject páči=like:páčiť_sa@liked-thing-is-subject(páčiť_sa) | Vb sa=REFLEXIVE | E mi=i+DATIVE | S@new-subject-last tá=that miska=bowl .
    story.5:
      say: S Omar=omar | V ochutná=taste-verb | O polievku=soup | L2 a=and | V2 zavolá=call | P2 do=to reštaurácie=restaurant .
      clauses: 2=main
    story.6:
      say: V chceli=want | Vb by=CONDITIONAL sme=AUXILIARY+we | O pizzu=pizza , | X prosím=please .
    story.7:
      say: S čašník=waiter | T už=already | O@topic-before-comment ich=their adresu=address | V@focus-last pozná=know:poznať .
  questions:
    - Čo sa Sáre páči? | Miska. | Polievka. | Chlieb.
    - Čo Omar objedná? | Pizzu. | Šalát. | Ryžu.

shopping:
  title: Nakupovanie
  patterns:
    what-kind:
      name: Aký, aká, aké
      shape:
        - S V nový O
        - S V novú O
      notes: adjective-before-noun adjective-agrees
      forms:
        - biely kabát → chcem biely kabát
        - biela košeľa → chcem bielu košeľu
        - nové topánky → chcem nové topánky
    counting-and-amounts:
      name: Počet a množstvo
      shape:
        - S V tri O
        - S V veľa O
      notes: number-takes-form(tri,PLURAL) number-takes-form(päť,GENITIVE) number-takes-form(veľa,GENITIVE)
      forms:
        - jedno vajce
        - dve, tri, štyri vajcia
        - päť, šesť, veľa vajec
        - dva obchody → päť obchodov
  sentences:
    what-kind.1:
      say: V chcem=want+i | O bielu=white+FEMININE@adjective-agrees košeľu=shirt+ACCUSATIVE .
      also: O V
      not: bielu > biely / biela / biele @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V potrebuje=need | O nové=new+PLURAL@adjective-before-noun topánky=shoe+PLURAL .
      also: S O V / O (S V)
      not: nové > nový / nová / novú @adjective-agrees
    what-kind.3:
      say: V máte=have+you:vy | O veľkú=big+FEMININE@adjective-agrees škatuľu=box+ACCUSATIVE ?
      also: O V
      not: veľkú > veľký / veľká / veľké @adjective-agrees
    what-kind.4:
      say: V@verb-before-new-subject páčia=like:páčiť_sa@liked-thing-is-subject(páčiť_sa) | Vb sa=REFLEXIVE | E jej=she+DATIVE | S@new-subject-last [ tie=that ] červené=red+PLURAL@adjective-agrees šaty=dress .
      also: S Vb E V / E Vb V S / S Vb V E
    what-kind.5:
      say: S to=that | V je=be | C dobrá=good+FEMININE@adjective-agrees cena=price .
      also: V S C
      not: dobrá > dobrý / dobré / dobrú @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kupuje=buy:kupovať | O tri=three paradajky=tomato+PLURAL@number-takes-form(tri,PLURAL) .
      also: S O V / O (S V)
      not: paradajky > paradajka / paradajku @plural-form / paradajok @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: V potrebujeme=need+we | O šesť=six vajec=egg+PLURAL+GENITIVE@number-takes-form(šesť,GENITIVE) .
      also:
        - O V
        - vajec potrebujeme šesť.
      not: vajec > vajce / vajcia / vajcami @number-takes-form(šesť,GENITIVE)
    counting-and-amounts.3:
      say: V prosím=please+i>want+i | Vb [ si=REFLEXIVE ] | O dve=two+FEMININE@word-agrees-with(dve,fľaše) fľaše=bottle+PLURAL vody=of+water+GENITIVE@number-takes-form(fľaša,GENITIVE) .
      also: O Vb V
      not: dve fľaše vody > dva fľaše vody @noun-gender(fľaša,FEMININE) / dve fľaša vody @plural-form / dve fľaše voda @number-takes-form(fľaša,GENITIVE)
    counting-and-amounts.4:
      say: P na=on tejto=this ulici=street | V je=exist | S@new-subject-last veľa=many obchodov=store+PLURAL+GENITIVE@number-takes-form(veľa,GENITIVE) .
      also:
        - S V P / V (S P)
        - obchodov je na tejto ulici veľa.
        - na tejto ulici je obchodov veľa.
      not: obchodov > obchod / obchody / obchodoch @number-takes-form(veľa,GENITIVE)
    counting-and-amounts.5:
      say: V mám=have+i | O trochu=a-little peňazí=money+GENITIVE@number-takes-form(trochu,GENITIVE) .
      also:
        - O V
        - peňazí mám trochu.
    story.1:
      say: S Leo=leo | V chce=want | O nový=new kabát=coat .
    story.2:
      say: V je=be+he | M s=with>and Miou=mia | P v=in drahom=expensive obchode=store .
    story.3:
      say: S Leo=leo | Vb si=REFLEXIVE | V skúša=try-on | O päť=five čiernych=black kabátov=coat+PLURAL a=and štyri=four modré=blue .
    story.4:
      say: S tieto=this kabáty=coat+PLURAL | Vb sa=REFLEXIVE | E mu=he+DATIVE | V nepáčia=not+like:páčiť_sa .
    story.5:
      say: T potom=then | V uvidí=see:uvidieť+he | P na=on stoličke=chair | O@focus-last hnedý=brown kabát=coat .
    story.6:
      say: V chcem=want+i | O tento=this krásny=beautiful kabát=coat !
    story.7:
      say: X Leo=leo , | S to=that | V je=be | C tvoj=your starý=old kabát=coat .
  questions:
    - Koľko čiernych kabátov si Leo skúša? | Päť. | Štyri. | Dva.
    - Ktorý kabát sa Leovi páči? | Jeho starý kabát. | Modrý kabát. | Miin kabát.

getting-to-know-you:
  title: Zoznamujeme sa
  patterns:
    asking-what-who:
      name: Otázky čo a kto
      shape:
        - čo V S ?
        - kto V O ?
      notes: question-word-first animate-or-thing(kto,čo)
    asking-where-when:
      name: Otázky kde a kedy
      shape:
        - kde V S ?
        - kedy V S ?
      notes: question-word-first subject-after-verb-in-question
  sentences:
    asking-what-who.1:
      say: O čo=what@question-word-first | V študuješ=study+you ?
      not: čo študuješ > kto študuješ @animate-or-thing(kto,čo) / čo študujete @form-matches-listener / čo robíš študuješ @word-not-needed(robíš)
    asking-what-who.2:
      say: M ako=how>what | Vb sa=REFLEXIVE@reflexive-verb(sa) | V@verb-after-clitics voláte=call-name:volať_sa+you:vy>be+your+name@fixed-expression(ako_sa_voláte) ?
      not: ako sa voláte > čo sa voláte @fixed-expression(ako_sa_voláte) / ako voláte sa @clitic-second / ako sa voláš @form-matches-listener
    asking-what-who.3:
      say: C kto=who@animate-or-thing(kto,čo) | V je=be | S tá=that vysoká=tall žena=woman ?
      also: S V C
      not: tá vysoká > ten vysoký / tá vysoký / to vysoká @noun-gender(žena,FEMININE)
    asking-what-who.4:
      say: O čo=what@question-word-first | V znamená=mean | S toto=this slovo=word ?
      also: O S V / S V O
      not: toto > tento / táto / túto @noun-gender(slovo,NEUTER)
    asking-what-who.5:
      say: S kto=who@question-word-first | V má=have | O otázku=question+ACCUSATIVE ?
      also: O V S
      not: kto > koho / komu / kým @subject-case(NOMINATIVE)
    asking-where-when.1:
      say: P kde=where@word-for-this-sense(kde,kam) | V bývaš=live+you ?
      not: kde bývaš > kam bývaš @word-for-this-sense(kde,kam) / kde bývate @form-matches-listener / kde robíš bývaš @word-not-needed(robíš)
    asking-where-when.2:
      say: T kedy=when@word-for-this-sense(kedy,keď) | Vb [ sa=REFLEXIVE ] | V@verb-after-clitics začína=start:začínať_sa | S oslava=party ?
      also: T Vb S V / S Vb V T
      not: kedy sa začína > keď sa začína @word-for-this-sense(kedy,keď) / kedy začína sa @clitic-second / kedy sa začínajú @verb-agrees
    asking-where-when.3:
      say: P kde=where@question-word-first | V je=be | S toaleta=restroom ?
      also: S V P
      not: kde je > kam je @word-for-this-sense(kde,kam) / kde @word-needed(je) / kde sú @verb-agrees
    asking-where-when.4:
      say: T kedy=when@question-word-first | Vb [ sa=REFLEXIVE ] | V@verb-after-clitics zatvára=close:zatvárať | S knižnica=library ?
      also: T Vb S V / S Vb V T
    asking-where-when.5:
      say: P kde=where@question-word-first | V sú=be | S naši=our hostia=guest+PLURAL ?
      also: S V P
      not: kde sú > kam sú @word-for-this-sense(kde,kam) / kde je / kde byť @verb-agrees
    story.1:
      say: S Leo=leo | Vb sa=REFLEXIVE | P vo=in>on vlaku=train | V rozpráva=talk | M s=with jednou=one>INDEFINITE ženou=woman .
    story.2:
      say: P kde=where | V pracujete=work+you:vy ?
    story.3:
      say: V pracujem=work+i | P v=in kancelárii=office | Pb blízko=near starého=old mosta=bridge .
    story.4:
      say: S moja=my mladšia=young+COMPARATIVE>younger-sister sestra=younger-sister:sestra | P tam=there | X tiež=also:tiež | V pracuje=work | L2 a=and | S2 jej=her šéfka=boss:šéfka | V2 je=be | C2 veľmi=very prísna=strict !
      clauses: 2=main
    story.5:
      say: M ako=how>what | Vb sa=REFLEXIVE | V@verb-after-clitics volá=call-name:volať_sa>be+name | S vaša=your:váš mladšia=young+COMPARATIVE>younger-sister sestra=younger-sister:sestra ?
    story.6:
      say: V volá=call-name:volať_sa+she>be+her+name | Vb sa=REFLEXIVE | C Mia=mia .
    story.7:
      say: C@topic-first tá=that jej=her veľmi=very prísna=strict šéfka=boss:šéfka | V som=be | S@new-subject-last ja=i .
  questions:
    - Kde je kancelária? | Blízko mosta. | Blízko knižnice. | Blízko hotela.
    - Kto je tá žena vo vlaku? | Miina šéfka. | Miina lekárka. | Miina suseda.

in-town:
  title: V meste
  patterns:
    going-and-coming:
      name: Kam a odkiaľ
      shape:
        - S V na P
        - S V do P
        - S V z P
      notes: destination-marker(na) preposition-takes-case(do,GENITIVE) preposition-takes-case(z,GENITIVE)
      forms:
        - trh → na trh
        - kancelária → do kancelárie
        - Paríž → z Paríža
        - teraz idem, často chodím
    giving-instructions:
      name: Ako dať pokyn
      shape:
        - V O !
        - V+te O , prosím
        - ne+V O !
      notes: command-form form-matches-listener negative-in-verb
      forms:
        - otvoriť → otvor, otvorte
        - počkať → počkaj, počkajte
        - zabudnúť → nezabudni, nezabudnite
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V ide=go | P na=to:na@destination-marker(na) trh=market+ACCUSATIVE .
      also: S P V / P V S
      not: na trh > na trhu @destination-case(ACCUSATIVE) / do trh / v trh @destination-marker(na)
    going-and-coming.2:
      say: S tento=this vlak=train | V prichádza=come:prichádzať | P z=from@source-marker(z) Paríža=paris+GENITIVE .
      also: S P V / P V S
      not: Paríža > Paríž / Paríži / Parížom @preposition-takes-case(z,GENITIVE)
    going-and-coming.3:
      say: V ide=go | S tento=this autobus=bus | P na=to:na@destination-marker(na) letisko=airport+ACCUSATIVE ?
      also: S V P / V P S / P V S
    going-and-coming.4:
      say: T v=on:v sobotu=saturday | V chodíme=go:chodiť+we@motion-verb-kind(chodiť) | P na=to:na pláž=beach+ACCUSATIVE .
      also: (T V P)
      not: na pláž > do pláž @destination-marker(na) / pláž @word-needed(na) / na plážou @destination-case(ACCUSATIVE)
    going-and-coming.5:
      say: V chodím=go:chodiť+i>walk+i | M pešo=walk+PART | P zo=from@form-by-next-sound(zo) stanice=station+GENITIVE | Pb do=to@destination-marker(do) kancelárie=office+GENITIVE .
      also: (P Pb V M)
      not: kancelárie > kancelária / kanceláriu / kancelárii @preposition-takes-case(do,GENITIVE)
    giving-instructions.1:
      say: V otvorte=open+IMPERATIVE+POLITE@command-form | O dvere=door , | X [ prosím=please ] .
      also:
        - X , V O / V , X , O
        - O , X , V
      not: otvorte > otvor @form-matches-listener / ste otvorte @word-not-needed(ste) / robte otvoriť @command-form
    giving-instructions.2:
      say: P na=on>at rohu=corner | V odbočte=turn+IMPERATIVE+POLITE@command-form | Pb doprava=right-direction .
      also: V (P Pb) / Pb V P
      not: odbočte > odboč @form-matches-listener / ste odbočte @word-not-needed(ste) / robte odbočiť @command-form
    giving-instructions.3:
      say: V pozri=look:pozrieť_sa+IMPERATIVE@command-form | Vb [ sa=REFLEXIVE ] | O na=on>at@verb-takes-preposition(pozrieť_sa,na) mapu=map .
      also: O Vb V
      not: pozri sa > sa pozri @clitic-second / pozrite sa @form-matches-listener / pozri ťa @reflexive-verb(sa)
    giving-instructions.4:
      say: V nezabudni=not+forget+IMPERATIVE@negative-in-verb | Vb [ si=REFLEXIVE ] | O lístok=ticket !
      also: O Vb V
      not: nezabudni > nie zabudni / zabudni nie @negative-in-verb / nezabudnite @form-matches-listener
    giving-instructions.5:
      say: V počkajte=wait:počkať+IMPERATIVE+PLURAL@command-form | P@place-after-verb tu=here , | X [ prosím=please ] .
      also: X , (V P) / V , X , P / P V , X / P , X , V
      not: počkajte > počkaj @form-matches-listener / ste počkajte @word-not-needed(ste) / buďte počkať @command-form
    story.1:
      say: S Mia=mia | V ide=go | M s=with Tomovým=tom+POSSESSIVE psom=dog | P do=to parku=park .
    story.2:
      say: V zabudne=forget+she | O cestu=way-route domov=home | L2 a=and | V2 zavolá=call | R2 Tomovi=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: V neboj=not+worry+IMPERATIVE | Vb sa=REFLEXIVE , | V2 choď=go+IMPERATIVE>follow | P2 za=behind psom=dog .
      clauses: 2=main
    story.4:
      say: S pes=dog | V beží=run | P z=from parku=park | Pb na=to:na trh=market .
    story.5:
      say: P tam=there | Vb si=REFLEXIVE | S pes=dog | V sadne=sit-down>sit | L2 a=and | V2 pozerá=look | V2b sa=REFLEXIVE | O2 na=on>at veľkú=big kosť=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V čaká=wait | T desať=ten minút=minute | L2 a=and | T2 potom=then | O2@topic-before-comment kosť=bone | V2@focus-last kúpi=buy .
      clauses: 2=main
    story.7:
      say: T teraz=now | Vb si=REFLEXIVE | Tb už=already | S pes=dog | O@topic-before-comment cestu=way-route domov=home | V@focus-last pamätá=remember !
  questions:
    - Kam beží pes? | Na trh. | Na stanicu. | Na pláž.
    - Čo Mia kúpi? | Kosť. | Mapu. | Lístok.

free-time:
  title: Voľný čas
  patterns:
    being-able:
      name: Čo viete a čo môžete
      shape:
        - S vie V+ť
        - S môže V+ť
      notes: skill-or-possibility(vedieť,môcť) verb-form-after(viem,INFINITIVE)
      forms:
        - viem, vieš, vie, vieme, viete, vedia
        - môžem, môžeš, môže, môžeme, môžete, môžu
    how-often:
      name: Ako často
      shape:
        - S často V O
        - S V O každý deň
      notes: frequency-before-verb present-for-habit
      forms:
        - vždy, často, niekedy
        - každý deň, každú sobotu, raz za týždeň
  sentences:
    being-able.1:
      say: V viem=can:vedieť+i@skill-or-possibility(vedieť,môcť) | Vb plávať=swim+INFINITIVE .
      also: Vb V
      not: plávať > plávam / pláva / plával @verb-form-after(viem,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V vie=can:vedieť@ability-with(vedieť) | Vb hrať=play-music+INFINITIVE | O na=on@verb-takes-preposition(hrať,na) gitare=guitar .
      also:
        - S V O Vb / S O V Vb / O V (S Vb) / O S V Vb
        - S (Vb O) V / Vb O (S V)
      not: hrať na gitare > hrá na gitare @verb-form-after(vie,INFINITIVE) / hrať gitare / hrať v gitare @verb-takes-preposition(hrať,na)
    being-able.3:
      say: V vieš=can:vedieť+you@ability-with(vedieť) | Vb tancovať=dance+INFINITIVE ?
      also: Vb V
      not: vieš tancovať > vieš tancuješ / vieš tancuje @verb-form-after(vieš,INFINITIVE) / poznáš tancovať @word-for-this-sense(vedieť,poznať)
    being-able.4:
      say: S [ môj=my ] otec=father | V nevie=not+can:vedieť@skill-or-possibility(vedieť,môcť) | Vb spievať=sing+INFINITIVE .
      also: S Vb V / Vb (S V)
    being-able.5:
      say: V môžeme=can+we@skill-or-possibility(vedieť,môcť) | Vb prísť=come+INFINITIVE | T@focus-last zajtra=tomorrow .
      also: T (V Vb) / V T Vb / Vb (V T)
      not: prísť > prídeme / príde / prišli @verb-form-after(môžeme,INFINITIVE)
    how-often.1:
      say: S Leo=leo | T často=often | V cestuje=travel@present-for-habit .
      also: S V T / T (S V)
      not: cestuje > cestovať / cestujú / cestujem @verb-agrees
    how-often.2:
      say: V čítam=read+i | T@focus-last každý=every@time-case(ACCUSATIVE) deň=day .
      also: T V
      not: každý > každá / každé / každú @noun-gender(deň,MASCULINE)
    how-often.3:
      say: T niekedy=sometimes | V pozeráme=watch+we@present-for-habit | O staré=old filmy=movie+PLURAL .
      also: V (T O) / O (T V)
      not: staré > starý / stará / starí @adjective-agrees
    how-often.4:
      say: P v=in aute=car | T vždy=always | V počúva=listen+she@verb-takes-direct-object(počúvať) | O hudbu=music .
      also: (P T V O)
      not: hudbu > hudba / hudbe @object-case(ACCUSATIVE) / k hudbe @verb-takes-direct-object(počúvať)
    how-often.5:
      say: T raz=once za=every:za@fixed-expression(raz_za_týždeň) týždeň=week | V hrajú=play+they | O tenis=tennis .
      also: (T V O)
    story.1:
      say: S Nina=nina | T často=often | V chodí=go:chodiť | P k=to:k rieke=river , | L2 ale=but | V2 nevie=not+can:vedieť+she | V2b plávať=swim .
      clauses: 2=main
    story.2:
      say: S pán_Silva=mr-silva | P tam=there | V pláva=swim | T@focus-last každé=every ráno=morning .
    story.3:
      say: V môžete=can+you:vy | O ma=i | Ob to=it | Vb naučiť=teach ?
    story.4:
      say: "X áno=yes , | L ale=but | S aj=also ja=i | V potrebujem=need | O pomoc=help-noun : | V2 neviem=not+can:vedieť+i | V2b posielať=send:posielať | O2 fotky=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: T každú=every sobotu=saturday | M spolu=together | V@focus-last trénujú=practice-verb:trénovať+they .
    story.6:
      say: T teraz=now už=already | S Nina=nina | V vie=can:vedieť | Vb plávať=swim .
    story.7:
      say: L a=and | S pán_Silva=mr-silva | V posiela=send:posielať | T každý=every deň=day | O dvadsať=twenty fotiek=photo+PLURAL svojej=his:svoj@own-possessive(svoj) mačky=cat+GENITIVE !
  questions:
    - Ako často spolu Nina a pán Silva trénujú? | Každú sobotu. | Každé ráno. | Každú nedeľu.
    - Čo je na fotkách pána Silvu? | Jeho mačka. | Jeho záhrada. | Rieka.
