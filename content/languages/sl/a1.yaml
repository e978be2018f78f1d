first-sentences:
  title: Prve povedi
  patterns:
    who-does-what:
      name: Kdo kaj počne
      shape:
        - S V O
        - V O
      notes: verb-agrees subject-in-verb object-case(ACCUSATIVE) dual-for-two
      forms:
        - piti → pijem, piješ, pije
        - midva → pijeva; vidva, onadva → pijeta
        - mi → pijemo; vi → pijete; oni → pijejo
    who-someone-is:
      name: Kdo je kdo
      shape:
        - S V C
        - C V
      notes: be-for-identity(biti) complement-case(NOMINATIVE) dual-for-two
      forms:
        - jaz sem, ti si, on je
        - midva sva, vidva sta, onadva sta
        - mi smo, vi ste, oni so
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pije=drink@verb-agrees | O čaj=tea .
      also:
        - O V S / S O V
        - O S V
      not: pije > pijem / piješ / piti @verb-agrees
    who-does-what.2:
      say: V govorim=speak+i@subject-in-verb | M angleško=english:angleško .
      also: M V
      not: govorim angleško > govoriti angleško @verb-agrees / govorim angleški / govorim angleška @fixed-expression(govoriti_angleško)
      notes: subject-in-verb
    who-does-what.3:
      say: V potrebujeva=need+we+DUAL@dual-for-two | O taksi=taxi .
      also: O V
      not: potrebujeva taksi > potrebovati taksi @verb-agrees / potrebujeva taksiju / potrebujeva taksijem @object-case(ACCUSATIVE)
      notes: subject-in-verb
    who-does-what.4:
      say: S Omar=omar | V kupi=buy@verb-agrees | O kruh=bread .
      also:
        - O V S / S O V
        - O S V
      not: kupi > kupim / kupijo / kupiti @verb-agrees
    who-does-what.5:
      say: S otroci=child+PLURAL | V jedo=eat@verb-agrees | O jabolka=apple+PLURAL .
      also:
        - O V S / S O V
        - O S V
      not: jedo > je / jem / jesti @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V je=be@be-for-identity(je) | C zdravnica=doctor:zdravnica .
      also: C V S
      not: je zdravnica > zdravnica @word-needed(je) / so zdravnica @verb-agrees / je zdravnico @complement-case(NOMINATIVE)
    who-someone-is.2:
      say: S [ jaz=i ] | V sem=be@verb-agrees | C študentka=student:študentka@form-matches-speaker .
      also: C V S
      not: sem študentka > študentka @word-needed(sem) / je študentka @verb-agrees / sem študentko @complement-case(NOMINATIVE)
    who-someone-is.3:
      say: S [ on=he ] | V je=be@be-for-identity(je) | C učitelj=teacher .
      also: C V S
      not: je učitelj > učitelj @word-needed(je) / si učitelj @verb-agrees / je učitelja @complement-case(NOMINATIVE)
    who-someone-is.4:
      say: S [ midva=we:midva+DUAL ] | V sva=be+DUAL@dual-for-two | C soseda=neighbor+DUAL@dual-for-two .
      also: C V S
      not: sva > smo @dual-for-two / sta / sem @verb-agrees
    who-someone-is.5:
      say: S [ ti=you ] | V si=be@verb-agrees | C umetnica=artist:umetnica@form-matches-listener !
      also: C V S
      not: si umetnica > je umetnica / sem umetnica @verb-agrees / si umetnico @complement-case(NOMINATIVE)
    story.1:
      say: S Tom=tom in=and Mia=mia | V sta=be+DUAL@dual-for-two | C soseda=neighbor+DUAL .
    story.2:
      say: S Tom=tom | V kuha=cook | O ribo=fish@object-case(ACCUSATIVE) .
    story.3:
      say: S Mia=mia | V odpre=open | O okno=window .
    story.4:
      say: S mačka=cat | V ukrade=steal | O ribo=fish !
    story.5:
      say: S Tom=tom in=and Mia=mia | X se=REFLEXIVE@reflexive-verb(se) | V smejeta=laugh+DUAL .
    story.6:
      say: V jesta=eat+they+DUAL | O kruh=bread .
      notes: subject-in-verb
    story.7:
      say: T zdaj=now | V sta=be+they+DUAL | C prijatelja=friend+DUAL .
  questions:
    - Kdo odpre okno? | Mia. | Tom. | Mačka.
    - Kaj jesta Tom in Mia? | Kruh. | Ribo. | Jabolka.

daily-life:
  title: Vsakdanje življenje
  patterns:
    saying-when:
      name: Kako povemo, kdaj
      shape:
        - S T V O
        - T V O
        - S V T
      notes: time-first time-before-verb focus-last present-for-habit
      forms:
        - jutro → zjutraj
        - noč → ponoči
        - devet → ob devetih
        - nedelja → ob nedeljah
    saying-where:
      name: Kako povemo, kje
      shape: S V P
      notes: place-after-verb place-marker(v) location-case(LOCATIVE)
      forms:
        - bolnišnica → v bolnišnici
        - miza → na mizi
        - postelja → pod posteljo
        - dom → doma
  sentences:
    saying-when.1:
      say: S Nina=nina | T zjutraj=in+morning:zjutraj@form-of-word(jutro,zjutraj) | V teče=run .
      also: S V T / T (S V)
      not: zjutraj > jutro / na jutro @form-of-word(jutro,zjutraj) / v zjutraj @word-not-needed(v)
    saying-when.2:
      say: T danes=today | V delam=work+i@subject-in-verb .
      also: V T
      not: danes delam > v danes delam @word-not-needed(v) / danes sem delam @word-not-needed(sem) / danes delati @verb-agrees
    saying-when.3:
      say: S banka=bank | X se=REFLEXIVE@reflexive-verb(se) | V odpre=open | T@focus-last ob=at:ob@time-marker(ob) devetih=nine+oclock@preposition-takes-case(ob,LOCATIVE) .
      also:
        - S X T V / T X (S V)
        - V X S T
      not: ob devetih > ob devet @preposition-takes-case(ob,LOCATIVE) / v devetih / na devetih @time-marker(ob)
    saying-when.4:
      say: T ob=on:ob@time-marker(ob) nedeljah=sunday+PLURAL | V igrava=play+we+DUAL@dual-for-two | O nogomet=soccer .
      also: (T V O)
      not: ob nedeljah > ob nedelje @preposition-takes-case(ob,LOCATIVE) / na nedeljah @time-marker(ob) / nedeljah ob @word-before-noun(ob)
    saying-when.5:
      say: V piše=write+he | T@focus-last ponoči=at+night:ponoči@form-of-word(noč,ponoči) .
      also: T V
      not: ponoči > noč / pri noč @form-of-word(noč,ponoči) / ob ponoči @word-not-needed(ob)
      notes: subject-in-verb
    saying-where.1:
      say: S Sara=sara | V dela=work | P v=in@place-marker(v) bolnišnici=hospital+LOCATIVE@location-case(LOCATIVE) .
      also: P (V S) / S P V
      not: v bolnišnici > v bolnišnica / v bolnišnico @location-case(LOCATIVE) / bolnišnici @word-needed(v)
    saying-where.2:
      say: V živim=live+i | P blizu=near reke=river+GENITIVE@preposition-takes-case(blizu,GENITIVE) .
      also: P V
      not: blizu reke > blizu reka / blizu reko @preposition-takes-case(blizu,GENITIVE) / blizu od reke @word-not-needed(od)
    saying-where.3:
      say: S ključi=key+PLURAL | V so=be | P na=on@place-marker(na) mizi=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: na mizi > na miza / na mizo @location-case(LOCATIVE) / mizi na @word-before-noun(na)
    saying-where.4:
      say: S mačka=cat | V spi=sleep | P pod=under posteljo=bed+INSTRUMENTAL@preposition-takes-case(pod,INSTRUMENTAL) .
      also: P (V S) / S P V
    saying-where.5:
      say: P@emphasis-first doma=at+home:doma@form-of-word(dom,doma) | V sva=be+we+DUAL@dual-for-two .
      also: V P
      not: doma > domov @word-for-this-sense(doma,domov) / v doma @word-not-needed(v) / pri doma @word-not-needed(pri)
    story.1:
      say: S Omar=omar | V dela=work | P v=in šoli=school .
    story.2:
      say: T danes=today | X se=REFLEXIVE | V@verb-after-clitics zbudi=wake-up+he | Tb@focus-last pozno=late-adv .
    story.3:
      say: O@topic-first zajtrk=breakfast | V poje=eat:pojesti+he | P na=on avtobusu=bus .
    story.4:
      say: T ob=at:ob osmih=eight+oclock | V je=be+he | P v=in učilnici=classroom .
    story.5:
      say: L toda=but:toda | S otrok=child+PLURAL+GENITIVE@negation-case(GENITIVE) | V ni=be+not | P tam=there .
    story.6:
      say: T ob=at:ob devetih=nine+oclock | V pokliče=call | S@new-subject-last Sara=sara .
    story.7:
      say: X Omar=omar , | T danes=today | V je=be | S@new-subject-last praznik=holiday !
  questions:
    - Kje Omar poje zajtrk? | Na avtobusu. | Doma. | V šoli.
    - Kdaj pokliče Sara? | Ob devetih. | Ob osmih. | Ponoči.

yes-and-no:
  title: Da in ne
  patterns:
    saying-no:
      name: Kako zanikamo
      shape:
        - S ne V O
        - S ni C
      notes: negation-before-verb negation-case(GENITIVE) negative-verb(nisem)
      forms:
        - pije kavo → ne pije kave
        - sem, si, je → nisem, nisi, ni
        - sva, smo, so → nisva, nismo, niso
    yes-no-questions:
      name: Vprašanja z odgovorom da ali ne
      shape:
        - ali S V O ?
        - V O ?
      notes: question-with(ali) question-by-intonation
      forms:
        - Govorite angleško. → Ali govorite angleško?
        - Leo je v hotelu. → Ali je Leo v hotelu? Je Leo v hotelu?
  sentences:
    saying-no.1:
      say: V ne=not@negation-before-verb jem=eat+i | O mesa=meat+GENITIVE@negation-case(GENITIVE) .
      also: O V
      not: ne jem mesa > jem ne mesa @negation-before-verb / ne jem meso @negation-case(GENITIVE) / nisem jem mesa @negation-with(ne)
    saying-no.2:
      say: S Mia=mia | V ne=not@negation-before-verb pije=drink | O kave=coffee+GENITIVE@negation-case(GENITIVE) .
      also:
        - S O V / O (S V)
        - O V S
      not: ne pije kave > pije ne kave @negation-before-verb / ne pije kavo @negation-case(GENITIVE) / ni pije kave @negation-with(ne)
    saying-no.3:
      say: X oprostite=sorry , | V ne=not@negation-before-verb razumem=understand+i .
      also: V , X
    saying-no.4:
      say: V nisva=be+not+we+DUAL@negative-in-verb | C turista=tourist+DUAL@dual-for-two .
      also: C V
      not: nisva turista > ne sva turista / sva ne turista @negative-in-verb / nisva turisti @dual-for-two
    saying-no.5:
      say: S telefona=phone+GENITIVE@negation-case(GENITIVE) | V ni=be+not@negative-in-verb | P v=in torbi=bag .
      also: P (V S) / S P V / V S P
      not: ni > ne je / je ne @negative-in-verb / niso @absence-with(ni)
    yes-no-questions.1:
      say: X [ ali=QUESTION@question-with(ali) ] | V govorite=speak+you+POLITE@polite-you(govorite) | M angleško=english:angleško ?
      also: X M V
      not: ali govorite > govorite ali @question-particle-first(ali) / ali govoriš @polite-you(govorite) / ali govoriti @verb-agrees
    yes-no-questions.2:
      say: X [ ali=QUESTION@question-with(ali) ] | V potrebuješ=need+you | O pomoč=help-noun ?
      also: X O V
      not: ali potrebuješ > potrebuješ ali @question-particle-first(ali) / ali si potrebuješ @word-not-needed(si) / ali potrebovati @verb-agrees
    yes-no-questions.3:
      say: X [ ali=QUESTION@question-with(ali) ] | S vlak=train | V ustavi=stop:ustaviti | P tukaj=here ?
      also: X (S V P)
    yes-no-questions.4:
      say: X [ ali=QUESTION@question-with(ali) ] | V je=be | S Leo=leo | P v=in hotelu=hotel ?
      also:
        - X V P S / S V P
        - P V S
      not: ali je Leo > je ali Leo @question-particle-first(ali) / ali Leo @word-needed(je) / ali so Leo @verb-agrees
    yes-no-questions.5:
      say: X [ ali=QUESTION@question-with(ali) ] | V poznata=know:poznati+they+DUAL@dual-for-two | O naslov=address ?
      also: X O V
    story.1:
      say: S mačka=cat | V ne=not je=eat | L2 in=and | S2 gospod_Silva=mr-silva | V2 pokliče=call | O2 Saro=sara .
      clauses: 2=main
    story.2:
      say: X ali=QUESTION | S mačka=cat | V potrebuje=need | O zdravilo=medicine ?
    story.3:
      say: X oprostite=sorry , | V ne=not vem=know+i .
    story.4:
      say: T zvečer=in+evening:zvečer | S Sara=sara | P na=in:na vrtu=garden | V vidi=see | O Toma=tom in=and mačko=cat .
    story.5:
      say: X Tom=tom , | Xb ali=QUESTION | S ti=you | V hraniš=feed | O mačko=cat ?
    story.6:
      say: X ja=yes:ja , | L in=and | S tudi=also Mia=mia | O jo=she>cat | V hrani=feed .
    story.7:
      say: X gospod_Silva=mr-silva , | S mačka=cat | V ne=not potrebuje=need | O zdravnika=doctor !
  questions:
    - Kje Sara vidi mačko? | Na vrtu. | Pod posteljo. | Blizu reke.
    - Kdo hrani mačko? | Tom in Mia. | Sara in Omar. | Leo in Nina.

family:
  title: Družina
  patterns:
    having-something:
      name: Kako povemo, kaj imamo
      shape:
        - S ima O
        - S nima O
      notes: have-with(imeti) object-case(ACCUSATIVE) animate-object negation-case(GENITIVE)
      forms:
        - imeti → imam, imaš, ima
        - imam → nimam
        - brat → imam brata
        - hčerka → imam hčerko
    whose-it-is:
      name: Kako povemo, čigavo je kaj
      shape:
        - S V moj C
        - moj S V O
      notes: owner-before-thing possessive-agrees
      forms:
        - moj, moja, moje
        - Sara → Sarin mož
        - Tom → Tomov pes
        - midva → najin; mi → naš
  sentences:
    having-something.1:
      say: S Tom=tom | V ima=have@have-with(imeti) | O psa=dog+ACCUSATIVE@animate-object .
      also:
        - O V S / S O V
        - O S V
      not: ima psa > ima pes @animate-object / imam psa / imeti psa @verb-agrees
    having-something.2:
      say: V imam=have+i@have-with(imeti) | O starejšega_brata=older-brother+ACCUSATIVE@animate-object .
      also: O V
      not: imam starejšega_brata > imam starejši_brat @animate-object / imam starejšemu_bratu @object-case(ACCUSATIVE) / imeti starejšega_brata @verb-agrees
    having-something.3:
      say: X [ ali=QUESTION ] | V imate=have+you+POLITE@polite-you(imate) | O otroke=child+PLURAL@object-case(ACCUSATIVE) ?
      also: X O V
    having-something.4:
      say: V imata=have+they+DUAL@dual-for-two | O hčerko=daughter+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V
      not: imata hčerko > imata hčerka @object-case(ACCUSATIVE) / imajo hčerko @dual-for-two / imeti hčerko @verb-agrees
    having-something.5:
      say: V nimava=have+not+we+DUAL@negative-in-verb | O avta=car+GENITIVE@negation-case(GENITIVE) .
      also: O V
      not: nimava avta > ne imava avta / imava ne avta @negative-in-verb / nimava avto @negation-case(GENITIVE)
    whose-it-is.1:
      say: S to=this | V je=be | C moja=my@possessive-agrees družina=family .
      also: C V S
      not: moja > moj / moje / mojo @possessive-agrees
    whose-it-is.2:
      say: S Omar=omar | V je=be | C Sarin=sara+POSSESSIVE@owner-before-thing mož=husband .
      also: C V S
      not: Sarin > Sarina / Sarino @possessive-agrees / Sara @form-of-word(Sara,Sarin)
    whose-it-is.3:
      say: X [ ali=QUESTION ] | V je=be | S to=this | C tvoj=your@possessive-agrees dežnik=umbrella ?
      also:
        - S V C
        - X V C S
        - C V S
      not: tvoj > tvoja / tvoje @possessive-agrees / ti @form-of-word(ti,tvoj)
    whose-it-is.4:
      say: S njena=her@possessive-agrees mama=mother | V je=be | C medicinska_sestra=nurse .
      also: C V S
      not: njena > njen / njeno @possessive-agrees / ona @form-of-word(ona,njena)
    whose-it-is.5:
      say: S najini=our:najin+DUAL@dual-for-two starši=parent+PLURAL | V imajo=have | O kmetijo=farm .
      also:
        - O V S / S O V
        - starši imajo kmetijo.
    story.1:
      say: S Mia=mia | P v=in knjigi=book gospoda_Silve=mr-silva+GENITIVE@owner-case(GENITIVE) | V najde=find | O fotografijo=photo .
    story.2:
      say: P na=on fotografiji=photo | V je=be | S@existing-thing-after-verb mlad=young moški=man | Pb na=on motorju=motorcycle .
    story.3:
      say: V je=be | S to=this | C vaš=your:vaš+POLITE sin=son ?
    story.4:
      say: X ne=no , | C@topic-first to=that:ta | V sem=be | S@new-subject-last jaz=i !
    story.5:
      say: S motor=motorcycle | V je=be | P v=in moji=my garaži=garage | L2 in=and | V2 imam=have+i | O2 ključ=key .
      clauses: 2=main
    story.6:
      say: V imate=have+you+POLITE | T danes=today | O čas=time ?
    story.7:
      say: T popoldne=afternoon | S sosedje=neighbor+PLURAL | V vidijo=see | O Mio=mia in=and gospoda_Silvo=mr-silva | P na=on motorju=motorcycle !
  questions:
    - Kje Mia najde fotografijo? | V knjigi. | V torbi. | V garaži.
    - Kdo je moški na fotografiji? | Gospod Silva. | Sin gospoda Silve. | Sarin mož.

at-home:
  title: Doma
  patterns:
    describing-things:
      name: Kakšno je kaj
      shape: S V C
      notes: adjective-agrees clitic-second
      forms:
        - lep, lepa, lepo
        - brisača je čista → brisače so čiste
    what-is-there:
      name: Kako povemo, kaj je kje
      shape:
        - P je S
        - P ni S
      notes: existence-with(je) new-subject-last absence-with(ni) negation-case(GENITIVE)
      forms:
        - je skodelica → so skodelice
        - je mleko → ni mleka
  sentences:
    describing-things.1:
      say: S kuhinja=kitchen | V je=be | C majhna=small@adjective-agrees .
      also: C V S
      not: je majhna > je majhen / je majhno @adjective-agrees / majhna @word-needed(je)
    describing-things.2:
      say: S voda=water | V je=be | C mrzla=cold@adjective-agrees .
      also: C V S
      not: mrzla > mrzel / mrzlo / mrzle @adjective-agrees
    describing-things.3:
      say: S vaša=your:vaš+POLITE hiša=house | V je=be | C lepa=beautiful@adjective-agrees !
      also: C V S
    describing-things.4:
      say: X [ ali=QUESTION ] | V so=be | S brisače=towel+PLURAL | C čiste=clean@adjective-agrees ?
      also:
        - X V C S / S V C
        - C V S
      not: čiste > čisti / čista / čist @adjective-agrees
    describing-things.5:
      say: M@detail-before-description zelo=very | V sem=be+i | C utrujena=tired@form-matches-speaker .
      also:
        - M C V / V M C
        - C V M
      not: utrujena > utrujen @form-matches-speaker / utrujeno / utrujene @adjective-agrees
    what-is-there.1:
      say: P na=in:na vrtu=garden | V je=be>exist@existence-with(je) | S@new-subject-last drevo=tree .
      also: S V P
      not: vrtu je > vrtu so @verb-agrees / vrtu @word-needed(je) / vrt je @location-case(LOCATIVE)
    what-is-there.2:
      say: P na=on polici=shelf | V so=be>exist@verb-agrees | S@new-subject-last skodelice=cup+PLURAL .
      also: S V P
      not: polici so > polici je / polici sta @verb-agrees / polico so @location-case(LOCATIVE)
    what-is-there.3:
      say: X [ ali=QUESTION ] | V je=be>exist@existence-with(je) | P v=in kopalnici=bathroom | S@new-subject-last tuš=shower ?
      also:
        - X V S P / P V S
        - S V P
    what-is-there.4:
      say: P v=in hladilniku=fridge | V ni=be+not>exist+not@absence-with(ni) | S@new-subject-last mleka=milk+GENITIVE@negation-case(GENITIVE) .
      also:
        - S (V P) / P S V / V S P
        - V P S
      not: ni mleka > ni mleko @negation-case(GENITIVE) / ne je mleka @negative-in-verb / ne mleka @absence-with(ni)
    what-is-there.5:
      say: P v=in moji=my sobi=room | V je=be>exist@existence-with(je) | S@new-subject-last miš=mouse !
      also: S V P
    story.1:
      say: S Miino=mia+POSSESSIVE stanovanje=apartment | V je=be | C prijetno=nice , | L2 ampak=but | P2 v=in njem=it | V2 ni=be+not>exist+not | S2@new-subject-last stolov=chair+PLURAL+GENITIVE .
      clauses: 2=main
    story.2:
      say: T danes=today | V ima=have+she>be | O rojstni_dan=birthday | L2 in=and | V2 je=be+she | C2 sama=alone .
      clauses: 2=main
    story.3:
      say: T zvečer=in+evening:zvečer | V zasliši=hear:zaslišati+she | O hrup=noise .
    story.4:
      say: P pred=in-front:pred vrati=door | V so=be>exist | S@new-subject-last ljudje=people !
    story.5:
      say: S to=this>they | V so=be | C njeni=her sosedje=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V prinese=bring | O torto=cake | L2 in=and | S2 vsak=everyone:vsak | V2 prinese=bring | O2 stol=chair .
      clauses: 2=main
    story.7:
      say: T zdaj=now | V je=be | S stanovanje=apartment | C polno=full | L2 in=and | S2 Mia=mia | V2 je=be | C2 srečna=happy .
      clauses: 2=main
  questions:
    - Kdo je pred vrati? | Miini sosedje. | Miini starši. | Miin starejši brat.
    - Kaj prinese vsak? | Stol. | Skodelico. | Knjigo.

food:
  title: Hrana
  patterns:
    liking-things:
      name: Kako povemo, kaj imamo radi
      shape:
        - S ima rad O
        - S E je všeč
      notes: like-with(imeti_rad) liked-thing-is-subject(všeč) experiencer-case(DATIVE)
      forms:
        - on ima rad, ona ima rada, oni imajo radi
        - imam rad → ne maram
        - všeč mi je, všeč ti je, všeč nama je
    wanting-and-ordering:
      name: Želje in naročanje
      shape:
        - S hoče O
        - rad bi O , prosim
      notes: want-with(hoteti) request-with(rad_bi) object-case(ACCUSATIVE)
      forms:
        - hoteti → hočem, hočeš, hoče
        - hočem → nočem
        - rad bi, rada bi, radi bi
  sentences:
    liking-things.1:
      say: M@manner-before-verb rada=gladly:rad>like@form-matches-speaker | V imam=like+i@like-with(imeti_rad) | O čokolado=chocolate .
      also: O V M / V M O / O M V
      not: rada imam čokolado > rad imam čokolado @form-matches-speaker / rada sem čokolado @fixed-expression(imeti_rad) / rada imam čokolada @object-case(ACCUSATIVE)
    liking-things.2:
      say: X [ ali=QUESTION ] | V imaš=like+you@like-with(imeti_rad) | M rada=gladly:rad>like@form-matches-listener | O sir=cheese ?
      also: X V O M / M V O / X O V M
      not: imaš rada > imaš rad / imaš radi @form-matches-listener / si rada @fixed-expression(imeti_rad)
    liking-things.3:
      say: S [ moja=my ] hčerka=daughter | V ne=not mara=like:marati@like-with(marati) | O zelenjave=vegetable+GENITIVE@negation-case(GENITIVE) .
      also: S O V / O (S V)
      not: mara zelenjave > mara zelenjavo / mara zelenjava @negation-case(GENITIVE) / maram zelenjave @verb-agrees
    liking-things.4:
      say: S ta=this restavracija=restaurant | E nama=we:midva+DUAL+DATIVE@experiencer-case(DATIVE) | V je=be>like | C všeč=like:biti_všeč@liked-thing-is-subject(všeč) .
      also: C E V S / E V (S C)
      not: nama je > naju je / midva je @experiencer-case(DATIVE) / nama sva @liked-thing-is-subject(všeč)
    liking-things.5:
      say: S otroci=child+PLURAL | V obožujejo=love:oboževati@like-with(oboževati) | O sladoled=ice-cream .
      also: S O V / O (S V)
    wanting-and-ordering.1:
      say: V hočem=want+i@want-with(hoteti) | O sendvič=sandwich .
      also: O V
      not: hočem sendvič > hoteti sendvič @verb-agrees / hotem sendvič @stem-changes(hoteti) / hočem sendviču @object-case(ACCUSATIVE)
    wanting-and-ordering.2:
      say: X [ ali=QUESTION ] | V želite=want:želeti+you+POLITE@polite-you(želite) | O sladkor=sugar ?
      also: X O V
      not: želite > želiš @polite-you(želite) / želeti @verb-agrees / ste želite @word-not-needed(ste)
    wanting-and-ordering.3:
      say: V noče=want+not+she@negative-in-verb | O riža=rice+GENITIVE@negation-case(GENITIVE) .
      also: O V
      not: noče riža > noče riž / noče rižu @negation-case(GENITIVE) / ne noče riža @negative-in-verb
    wanting-and-ordering.4:
      say: M@manner-before-verb rada=gladly:rad>want@form-matches-speaker | V@clitic-second bi=CONDITIONAL>want+i@request-with(rada_bi) | O solato=salad , | X prosim=please .
      also:
        - X , M V O / O V M , X / X , O V M / O V , X ~M
        - solato, prosim.
        - M V , X , O / X , O V ~M
        - prosim solato.
      not: rada bi solato > rad bi solato @form-matches-speaker / rada bi solata @object-case(ACCUSATIVE) / rada solato bi @clitic-second
    wanting-and-ordering.5:
      say: S midva=we:midva+DUAL@dual-for-two | V@clitic-second bi=CONDITIONAL>want@request-with(bi) | O sok=juice , | X prosim=please .
      also:
        - X , S V O / S V , X , O
        - sok bi, prosim.
        - O V S , X / X , O V S
        - sok, prosim.
        - prosim, sok bi.
    story.1:
      say: S Sara=sara | V je=be | C lačna=hungry | L2 in=and | V2 hoče=want | O2 juho=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V kuha=cook , | L2 ampak=but | S2 njegova=his juha=soup | V2 je=be | C2 zelo=very slana=salty .
      clauses: 2=main
    story.3:
      say: X ali=QUESTION | E ti=you+DATIVE | V je=be>like | S moja=my juha=soup | C všeč=like:biti_všeč ?
    story.4:
      say: C všeč=like:biti_všeč | E mi=i+DATIVE | V je=be>like | S@new-subject-last skleda=bowl .
    story.5:
      say: S Omar=omar | V pokusi=taste-verb | O juho=soup | L2 in=and | V2 pokliče=call | P2 v=to:v restavracijo=restaurant .
      clauses: 2=main
    story.6:
      say: M@manner-before-verb rada=gladly:rad+DUAL>want | V@clitic-second bi=CONDITIONAL>want+we | O pico=pizza , | X prosim=please .
    story.7:
      say: S natakar=waiter | T že=already | V pozna=know:poznati | O njun=their:njun+DUAL naslov=address .
  questions:
    - Kaj je všeč Sari? | Skleda. | Juha. | Kruh.
    - Kaj naroči Omar? | Pico. | Solato. | Riž.

shopping:
  title: Nakupovanje
  patterns:
    what-kind:
      name: Kako povemo, kakšen
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - bel plašč, bela srajca, belo kolo
        - bela srajca → hočem belo srajco
        - novi čevlji → hočem nove čevlje
    counting-and-amounts:
      name: Štetje in količine
      shape:
        - S V tri O
        - S V veliko O
      notes: dual-for-two number-takes-form(tri,PLURAL) number-takes-form(pet,GENITIVE) number-takes-form(veliko,GENITIVE)
      forms:
        - ena steklenica, dve steklenici
        - tri steklenice, pet steklenic
        - denar → malo denarja
  sentences:
    what-kind.1:
      say: V hočem=want+i | O belo=white@adjective-agrees srajco=shirt .
      also: O V
      not: belo srajco > srajco belo @adjective-before-noun / bel srajco / bela srajco @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V potrebuje=need | O nove=new@adjective-agrees čevlje=shoe+PLURAL .
      also: O V S / S O V
      not: nove > novi / nov / nova @adjective-agrees
    what-kind.3:
      say: X [ ali=QUESTION ] | V imate=have+you+POLITE | O veliko=big@adjective-agrees škatlo=box ?
      also: X O V
      not: veliko > velik / velika / velike @adjective-agrees
    what-kind.4:
      say: C všeč=like:biti_všeč | E ji=she+DATIVE | V je=be>like | S rdeča=red@adjective-before-noun obleka=dress .
      also:
        - S E V C
        - C S E V
    what-kind.5:
      say: S to=that:ta | V je=be | C dobra=good@adjective-agrees cena=price .
      also: C V S
      not: dobra > dober / dobro / dobri @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kupi=buy | O tri=three paradižnike=tomato+PLURAL@number-takes-form(tri,PLURAL) .
      also:
        - O V S / S O V
        - O S V
      not: tri paradižnike > tri paradižnik / tri paradižnika @number-takes-form(tri,PLURAL) / trije paradižnike @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: V potrebujeva=need+we+DUAL | O šest=six jajc=egg+PLURAL+GENITIVE@number-takes-form(šest,GENITIVE) .
      also: O V
      not: jajc > jajce / jajci / jajcih @number-takes-form(šest,GENITIVE)
    counting-and-amounts.3:
      say: M@manner-before-verb rad=gladly:rad>want | V@clitic-second bi=CONDITIONAL>want+i | O dve=two@noun-gender(steklenica,FEMININE) steklenici=bottle+DUAL@dual-for-two vode=water+GENITIVE@number-takes-form(steklenica,GENITIVE) .
      also:
        - O V M
        - dve steklenici vode bi.
      not: dve steklenici vode > dve steklenice vode @dual-for-two / dva steklenici vode @noun-gender(steklenica,FEMININE) / dve steklenici voda @number-takes-form(steklenica,GENITIVE)
    counting-and-amounts.4:
      say: P na=on tej=this ulici=street | V je=be>exist | S@new-subject-last veliko=many trgovin=store+PLURAL+GENITIVE@number-takes-form(veliko,GENITIVE) .
      also:
        - S V P
        - trgovin je na tej ulici veliko.
        - na tej ulici je trgovin veliko.
        - veliko je trgovin na tej ulici.
        - trgovin je veliko na tej ulici.
    counting-and-amounts.5:
      say: V imam=have+i | O nekaj=a-little:nekaj denarja=money+GENITIVE@number-takes-form(nekaj,GENITIVE) .
      also:
        - O V
        - denarja imam nekaj.
        - nekaj imam denarja.
      not: denarja > denar / denarju @number-takes-form(nekaj,GENITIVE) / od denar @word-not-needed(od)
    story.1:
      say: S Leo=leo | V hoče=want | O nov=new plašč=coat .
    story.2:
      say: S z=with>and+he Mio=mia | V sta=be+DUAL@dual-for-two | P v=in dragi=expensive trgovini=store .
    story.3:
      say: S Leo=leo | V pomeri=try-on | O pet=five črnih=black in=and štiri=four modre=blue plašče=coat+PLURAL .
    story.4:
      say: S ti=this+PLURAL plašči=coat+PLURAL | E mu=he+DATIVE | V niso=be+not>like+not | C všeč=like:biti_všeč .
    story.5:
      say: T potem=then | P na=on stolu=chair | V zagleda=see:zagledati+he | O rjav=brown plašč=coat .
    story.6:
      say: V hočem=want+i | O ta=this lepi=beautiful plašč=coat !
    story.7:
      say: X Leo=leo , | S to=that:ta | V je=be | C tvoj=your stari=old plašč=coat .
  questions:
    - Koliko črnih plaščev pomeri Leo? | Pet. | Štiri. | Dva.
    - Kateri plašč je všeč Leu? | Njegov stari plašč. | Modri plašč. | Miin plašč.

getting-to-know-you:
  title: Spoznavanje
  patterns:
    asking-what-who:
      name: Vprašanji kaj in kdo
      shape:
        - kaj V S ?
        - kdo V O ?
      notes: question-word-first fixed-expression(kako_vam_je_ime)
    asking-where-when:
      name: Vprašanji kje in kdaj
      shape:
        - kje V S ?
        - kdaj se V S ?
      notes: question-word-first clitic-second
  sentences:
    asking-what-who.1:
      say: O kaj=what@question-word-first | V študiraš=study+you ?
      not: kaj študiraš > kdo študiraš @word-for-this-sense(kaj,kdo) / kaj ali študiraš @word-not-needed(ali) / kaj si študiraš @word-not-needed(si)
    asking-what-who.2:
      say: M kako=how>what@fixed-expression(kako_vam_je_ime) | E vam=you:vi+POLITE+DATIVE>your | V je=be | S ime=name ?
      not: vam je > je vam @clitic-cluster / ti je @polite-you(vam) / vas je @experiencer-case(DATIVE)
    asking-what-who.3:
      say: C kdo=who@question-word-first | V je=be | S tista=that visoka=tall ženska=woman ?
      not: kdo je > koga je @complement-case(NOMINATIVE) / kdo @word-needed(je) / kdo ali je @word-not-needed(ali)
    asking-what-who.4:
      say: O kaj=what@question-word-first | V pomeni=mean | S ta=this beseda=word ?
      also: O S V
    asking-what-who.5:
      say: S kdo=who@question-word-first | V ima=have | O vprašanje=question ?
      not: kdo ima > komu ima @subject-case(NOMINATIVE) / kdo imajo / kdo imeti @verb-agrees
    asking-where-when.1:
      say: P kje=where@word-for-this-sense(kje,kam) | V živiš=live+you ?
      not: kje > kam @word-for-this-sense(kje,kam) / kjer @word-for-this-sense(kje,kjer) / kje ali @word-not-needed(ali)
    asking-where-when.2:
      say: T kdaj=when@question-word-first | X se=REFLEXIVE@reflexive-verb(se) | V@verb-after-clitics začne=start | S zabava=party ?
      also: T X S V
      not: kdaj se začne > kdaj začne se @clitic-second / ko se začne @word-for-this-sense(kdaj,ko) / kdaj začne @reflexive-verb(se)
    asking-where-when.3:
      say: P kje=where@question-word-first | V je=be | S stranišče=restroom ?
      not: kje je > kam je @word-for-this-sense(kje,kam) / kje so @verb-agrees / kje @word-needed(je)
    asking-where-when.4:
      say: T kdaj=when@question-word-first | X se=REFLEXIVE@reflexive-verb(se) | V@verb-after-clitics zapre=close | S knjižnica=library ?
      also: T X S V
    asking-where-when.5:
      say: P kje=where@question-word-first | V so=be | S najini=our:najin+DUAL@dual-for-two gostje=guest+PLURAL ?
      also: kje so gostje?
      not: kje so > kje je @verb-agrees / kam so @word-for-this-sense(kje,kam) / kjer so @word-for-this-sense(kje,kjer)
    story.1:
      say: S Leo=leo | X se=REFLEXIVE | P na=on vlaku=train | V pogovarja=talk | M z=with neko=some:neki žensko=woman .
    story.2:
      say: P kje=where | V delate=work+you+POLITE ?
    story.3:
      say: V delam=work+i | P v=in pisarni=office | Pb blizu=near starega=old mostu=bridge .
    story.4:
      say: P tam=there | V dela=work | S@new-subject-last tudi=also moja=my mlajša_sestra=younger-sister | L2 in=and | S2 njena=her šefinja=boss:šefinja | V2 je=be | C2 zelo=very stroga=strict !
      clauses: 2=main
    story.5:
      say: M kako=how>what | V je=be | S ime=name | E vaši=your:vaš+POLITE mlajši_sestri=younger-sister+DATIVE ?
    story.6:
      say: S ime=name | E ji=she+DATIVE>her | V je=be | C Mia=mia .
    story.7:
      say: S jaz=i | V sem=be | C njena=her zelo=very stroga=strict šefinja=boss:šefinja .
  questions:
    - Kje je pisarna? | Blizu mostu. | Blizu knjižnice. | Blizu hotela.
    - Kdo je ženska na vlaku? | Miina šefinja. | Miina zdravnica. | Miina soseda.

in-town:
  title: V mestu
  patterns:
    going-and-coming:
      name: Kam gremo in od kod prihajamo
      shape:
        - S V na P
        - S V iz P
      notes: destination-case(ACCUSATIVE) source-case(GENITIVE) motion-verb-kind(iti)
      forms:
        - iti → grem, greš, gre
        - na tržnici → na tržnico → s tržnice
        - v Parizu → v Pariz → iz Pariza
    giving-instructions:
      name: Dajanje navodil
      shape:
        - V O , prosim
        - ne V O
      notes: command-form negative-command-with(ne) form-matches-listener
      forms:
        - odpreti → odpri, odprite
        - počakati → počakaj, počakajte
        - pogledati → poglej, poglejte
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V gre=go@stem-changes(iti) | P na=to:na@destination-marker(na) tržnico=market+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also:
        - P V S
        - S P V
      not: na tržnico > na tržnici / na tržnica @destination-case(ACCUSATIVE) / tržnico @word-needed(na)
    going-and-coming.2:
      say: S ta=this vlak=train | V prihaja=come:prihajati | P iz=from@source-marker(iz) Pariza=paris+GENITIVE@source-case(GENITIVE) .
      also: P V S / S P V
      not: Pariza > Pariz / Parizu / Parizom @preposition-takes-case(iz,GENITIVE)
    going-and-coming.3:
      say: X [ ali=QUESTION ] | S ta=this avtobus=bus | V pelje=go:peljati@motion-verb-kind(peljati) | P na=to:na@destination-marker(na) letališče=airport ?
      also:
        - X V (S P)
        - X S P V / X P V S
      not: na letališče > na letališču @destination-case(ACCUSATIVE) / pri letališče @destination-marker(na) / letališče @word-needed(na)
    going-and-coming.4:
      say: T ob=on:ob sobotah=saturday+PLURAL | V hodiva=go:hoditi+we+DUAL@motion-verb-kind(hoditi) | P na=to:na plažo=beach+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: (T V P)
    going-and-coming.5:
      say: P od=from:od@fixed-pair(od,do) postaje=station | Pb do=to:do pisarne=office@preposition-takes-case(do,GENITIVE) | V@focus-last grem=go+i>walk+i peš=walk:iti_peš .
      also:
        - V P Pb / P V Pb / Pb V P
        - peš grem od postaje do pisarne.
        - grem od postaje do pisarne peš.
        - od postaje grem do pisarne peš.
        - do pisarne grem od postaje peš.
        - od postaje do pisarne peš grem.
        - peš grem do pisarne od postaje.
        - V Pb P
      not: postaje do pisarne > postaja do pisarne @preposition-takes-case(od,GENITIVE) / postaje do pisarno / postaje do pisarni @preposition-takes-case(do,GENITIVE)
    giving-instructions.1:
      say: V odprite=open+IMPERATIVE+POLITE@command-form | O vrata=door , | X prosim=please .
      also: X , (V O) / V , X , O / O V , X
      not: odprite > odpri @polite-you(odprite) / odpreti / odprl @command-form
    giving-instructions.2:
      say: P na=at:na vogalu=corner | V zavijte=turn+IMPERATIVE+POLITE@command-form | Pb desno=right-direction .
      also:
        - V (P Pb) / Pb V P
        - P Pb V
      not: zavijte > zavij @polite-you(zavijte) / zaviti / zavil @command-form
    giving-instructions.3:
      say: V poglej=look:pogledati+IMPERATIVE@command-form | P [ na=at:na ] zemljevid=map .
      also: P V
    giving-instructions.4:
      say: V ne=not@negative-command-with(ne) pozabi=forget+IMPERATIVE | O karte=ticket+GENITIVE@negation-case(GENITIVE) !
      also: O V
      not: ne pozabi karte > pozabi ne karte @negation-before-verb / ni pozabi karte @negative-command-with(ne) / ne pozabi karta @negation-case(GENITIVE)
    giving-instructions.5:
      say: V počakajte=wait:počakati+IMPERATIVE+PLURAL@command-form | P tukaj=here , | X prosim=please .
      also: X , (V P) / V , X , P / P V , X
      not: počakajte > počakaj @form-matches-listener / počakati / počakali @command-form
    story.1:
      say: S Mia=mia | V gre=go | M s=with Tomovim=tom+POSSESSIVE psom=dog | P v=to:v park=park .
    story.2:
      say: V pozabi=forget+she | O pot=way-route domov=home:domov | L2 in=and | V2 pokliče=call | O2 Toma=tom .
      clauses: 2=main
    story.3:
      say: V ne=not skrbi=worry+IMPERATIVE , | V2 sledi=follow+IMPERATIVE | O2 psu=dog+DATIVE@verb-takes-case(slediti,DATIVE) .
      clauses: 2=main
    story.4:
      say: S pes=dog | V teče=run | P iz=from parka=park | Pb na=to:na tržnico=market .
    story.5:
      say: P tam=there | S pes=dog | V sedi=sit | L2 in=and | V2 gleda=look | O2 veliko=big kost=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V čaka=wait | T deset=ten minut=minute | L2 in=and | T2 potem=then | V2 kupi=buy | O2 kost=bone .
      clauses: 2=main
    story.7:
      say: T zdaj=now | X se=REFLEXIVE | S pes=dog | V spomni=remember | O poti=way-route domov=home:domov !
  questions:
    - Kam teče pes? | Na tržnico. | Na postajo. | Na plažo.
    - Kaj kupi Mia? | Kost. | Zemljevid. | Karto.

free-time:
  title: Prosti čas
  patterns:
    being-able:
      name: Kako povemo, kaj znamo ali zmoremo
      shape:
        - S zna V+ti
        - S lahko V
      notes: skill-or-possibility(znati,lahko) verb-form-after(znati,INFINITIVE) word-never-changes(lahko)
      forms:
        - plavam → znam plavati
        - pridem → lahko pridem → ne morem priti
    how-often:
      name: Kako povemo, kako pogosto
      shape:
        - S T V O
        - V O T
      notes: frequency-before-verb imperfective-for-ongoing
      forms:
        - vedno, pogosto, včasih
        - dan → vsak dan
        - teden → enkrat na teden
  sentences:
    being-able.1:
      say: V znam=can:znati+i@skill-or-possibility(znati,lahko) | Vb plavati=swim+INFINITIVE .
      also: Vb V
      not: znam plavati > znam plavam / znam plaval @verb-form-after(znam,INFINITIVE) / vem plavati @word-for-this-sense(znati,vedeti)
    being-able.2:
      say: S Omar=omar | V zna=can:znati@skill-or-possibility(znati,lahko) | Vb igrati=play-music+INFINITIVE | O kitaro=guitar .
      also:
        - S V O Vb / O V (Vb S)
        - O S V Vb / S O V Vb / Vb O V S
      not: zna igrati > zna igra @verb-form-after(zna,INFINITIVE) / znam igrati @verb-agrees / ve igrati @word-for-this-sense(znati,vedeti)
    being-able.3:
      say: X [ ali=QUESTION ] | V znaš=can:znati+you@ability-with(znati) | Vb plesati=dance+INFINITIVE ?
      also: Vb V
    being-able.4:
      say: S [ moj=my ] oče=father | V ne=not@negation-before-verb zna=can:znati | Vb peti=sing+INFINITIVE .
      also:
        - S Vb V / Vb S V
        - Vb V S
      not: ne zna peti > ne zna poje @verb-form-after(zna,INFINITIVE) / ni zna peti @negation-with(ne) / zna peti ne @negation-before-verb
    being-able.5:
      say: X lahko=can:lahko@skill-or-possibility(znati,lahko) | V prideva=come+we+DUAL@person-ending-on(priti) | T jutri=tomorrow .
      also: T (X V) / V X T / X T V
      not: lahko prideva > lahko priti / lahko prišla @person-ending-on(priti) / lahkova prideva @word-never-changes(lahko)
    how-often.1:
      say: S Leo=leo | T pogosto=often@frequency-before-verb | V potuje=travel .
      also: S V T / T (S V)
      not: pogosto potuje > pogost potuje @form-of-word(pogost,pogosto) / pogosto potujem / pogosto potovati @verb-agrees
    how-often.2:
      say: V berem=read+i | T@focus-last vsak=every@time-case(ACCUSATIVE) dan=day .
      also: T V
      not: vsak dan > vsaka dan / vsako dan @noun-gender(dan,MASCULINE) / dan vsak @word-before-noun(vsak)
    how-often.3:
      say: T včasih=sometimes | V gledava=watch+we+DUAL@imperfective-for-ongoing | O stare=old filme=movie+PLURAL .
      also: (T V O)
    how-often.4:
      say: P v=in avtu=car | T vedno=always | V posluša=listen+she@verb-takes-direct-object(poslušati) | O glasbo=music .
      also:
        - T (V O P) / O (T V P) / P V T O / P O T V
        - T P V O / P T O V / V O T P / V T O P / O P T V
      not: posluša glasbo > posluša na glasbo @verb-takes-direct-object(poslušati) / posluša glasba @object-case(ACCUSATIVE) / poslušati glasbo @verb-agrees
    how-often.5:
      say: T enkrat=once na=on>every@fixed-expression(enkrat_na_teden) teden=week | V igrata=play+they+DUAL | O tenis=tennis .
      also: (T V O)
      not: enkrat na teden > enkrat teden @word-needed(na) / enkrat na tednu @time-case(ACCUSATIVE) / ena na teden @word-for-this-sense(enkrat,ena)
    story.1:
      say: S Nina=nina | T pogosto=often | V hodi=go:hoditi | P k=to reki=river , | L2 ampak=but | V2 ne=not zna=can:znati+she | V2b plavati=swim .
      clauses: 2=main
    story.2:
      say: S gospod_Silva=mr-silva | P tam=there | V plava=swim | T vsako=every jutro=morning .
    story.3:
      say: X ali=QUESTION | O me=i | Xb lahko=can:lahko | V@verb-after-clitics naučite=teach:naučiti+you+POLITE ?
    story.4:
      say: "X ja=yes:ja , | L ampak=but | S tudi=also jaz=i | V potrebujem=need | O pomoč=help-noun : | V2 ne=not znam=can:znati+i | V2b pošiljati=send:pošiljati | O2 fotografij=photo+PLURAL+GENITIVE ."
      clauses: 2=main
    story.5:
      say: T vsako=every soboto=saturday | V vadita=practice-verb+they+DUAL | M skupaj=together .
    story.6:
      say: T zdaj=now | S Nina=nina | V zna=can:znati | Vb plavati=swim .
    story.7:
      say: S gospod_Silva=mr-silva | L pa=and:pa+CONTRAST | T vsak=every dan=day | V pošlje=send | O dvajset=twenty fotografij=photo svoje=his:svoj@own-possessive(svoj) mačke=cat+GENITIVE !
  questions:
    - Kako pogosto Nina in gospod Silva vadita skupaj? | Vsako soboto. | Vsako jutro. | Vsako nedeljo.
    - Kaj je na fotografijah gospoda Silve? | Njegova mačka. | Njegov vrt. | Reka.
