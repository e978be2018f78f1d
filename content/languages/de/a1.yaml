first-sentences:
  title: Erste Sätze
  patterns:
    who-does-what:
      name: Wer macht was?
      shape: S V O
      notes: verb-second verb-agrees object-after-verb
      forms:
        - ich trinke, du trinkst, er trinkt
        - wir trinken, ihr trinkt, sie trinken
    who-someone-is:
      name: Sagen, wer jemand ist
      shape: S V C
      notes: be-for-identity(sein) verb-agrees no-article
      forms:
        - ich bin, du bist, er ist
        - wir sind, ihr seid, sie sind
        - Lehrer → Lehrerin
  sentences:
    who-does-what.1:
      say: S Mia=mia | V trinkt=drink@verb-agrees | O Tee=tea .
      also: O V S
      not: trinkt Tee > Tee trinkt @verb-second / trinke Tee / trinken Tee @verb-agrees
    who-does-what.2:
      say: S ich=i | V spreche=speak@verb-agrees | O Englisch=english .
      also: O V S
      not: spreche > sprechen / spricht / sprichst @verb-agrees
    who-does-what.3:
      say: S wir=we | V brauchen=need@verb-agrees | O ein=INDEFINITE@indefinite-new(ein) Taxi=taxi .
      also: O V S
      not: brauchen ein Taxi > ein Taxi brauchen @verb-second / braucht ein Taxi @verb-agrees / brauchen eine Taxi @noun-gender(Taxi,NEUTER)
    who-does-what.4:
      say: S Omar=omar | V kauft=buy@verb-agrees | O Brot=bread@no-article .
      also: O V S
      not: kauft Brot > Brot kauft @verb-second / kaufen Brot / kaufst Brot @verb-agrees
    who-does-what.5:
      say: S die=DEFINITE Kinder=child+PLURAL | V essen=eat@verb-agrees | O Äpfel=apple+PLURAL .
      also:
        - O V S
        - Kinder essen die Äpfel.
        - Kinder essen Äpfel.
    who-someone-is.1:
      say: S Sara=sara | V ist=be@be-for-identity(sein) | C Ärztin=doctor:die_Ärztin+FEMININE@no-article .
      also: C V S
      not: ist Ärztin > Ärztin @word-needed(ist) / Ärztin ist @verb-second / bist Ärztin @verb-agrees
    who-someone-is.2:
      say: S ich=i | V bin=be@verb-agrees | C Studentin=student:die_Studentin+FEMININE@no-article .
      also: C V S
      not: bin > ist / bist / sein @verb-agrees
    who-someone-is.3:
      say: S er=he | V ist=be@be-for-identity(sein) | C Lehrer=teacher@no-article .
      also: C V S
      not: ist Lehrer > Lehrer ist @verb-second / Lehrer @word-needed(ist) / bin Lehrer @verb-agrees
    who-someone-is.4:
      say: S wir=we | V sind=be@verb-agrees | C Nachbarn=neighbor+PLURAL@plural-form .
      also: C V S
      not: sind > seid / ist / sein @verb-agrees
    who-someone-is.5:
      say: S du=you | V bist=be@verb-agrees | C [ eine=INDEFINITE ] Künstlerin=artist:die_Künstlerin+FEMININE !
      also: C V S
    story.1:
      say: S Tom=tom und=and Mia=mia | V sind=be | C Nachbarn=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V kocht=cook | O einen=INDEFINITE Fisch=fish .
    story.3:
      say: S Mia=mia | V öffnet=open | O das=DEFINITE Fenster=window .
    story.4:
      say: S eine=INDEFINITE Katze=cat | V stiehlt=steal | O den=DEFINITE+ACCUSATIVE Fisch=fish !
    story.5:
      say: S Tom=tom und=and Mia=mia | V lachen=laugh .
    story.6:
      say: S sie=they | V essen=eat | O Brot=bread .
    story.7:
      say: T jetzt=now | V sind=be | S sie=they | C Freunde=friend+PLURAL .
  questions:
    - Wer öffnet das Fenster? | Mia. | Tom. | Die Katze.
    - Was essen Tom und Mia? | Brot. | Fisch. | Äpfel.

daily-life:
  title: Alltag
  patterns:
    saying-when:
      name: Sagen, wann
      shape:
        - S V T O
        - T V S O
      notes: verb-second time-first subject-after-verb-second
      forms:
        - der Morgen → am Morgen
        - neun Uhr → um neun Uhr
        - der Sonntag → sonntags
        - die Nacht → in der Nacht
    saying-where:
      name: Sagen, wo
      shape:
        - S V P
        - P V S
      notes: place-after-verb location-case(DATIVE)
      forms:
        - der Tisch → auf dem Tisch
        - das Bett → unter dem Bett
        - die Schule → in der Schule
  sentences:
    saying-when.1:
      say: S Nina=nina | V läuft=run | T am=at+DEFINITE@time-marker(am) Morgen=morning .
      also: T V S
      not: läuft am Morgen > am Morgen läuft @verb-second / läuft im Morgen / läuft um Morgen @time-marker(am)
    saying-when.2:
      say: S ich=i | V arbeite=work | T heute=today .
      also: T V S
      not: ich arbeite heute > heute ich arbeite @subject-after-verb-second / ich heute arbeite @verb-second / ich arbeite am heute @word-not-needed(am)
    saying-when.3:
      say: S die=DEFINITE Bank=bank | V öffnet=open | T um=at:um@time-marker(um) neun=nine [ Uhr=oclock ] .
      also: T V S
      not: um > am / im / an @time-marker(um)
    saying-when.4:
      say: T sonntags=on+sunday | V spielen=play | S wir=we | O Fußball=soccer .
      also: S V (T O) / O V S T
      not: spielen wir > wir spielen @subject-after-verb-second / spielt wir / spiele wir @verb-agrees
    saying-when.5:
      say: S er=he | V schreibt=write | T in=in@time-marker(in) der=DEFINITE+DATIVE Nacht=night .
      also: T V S
    saying-where.1:
      say: S Sara=sara | V arbeitet=work | P in=in@place-marker(in) einem=INDEFINITE+DATIVE@location-case(DATIVE) Krankenhaus=hospital .
      also: P V S
      not: in einem > in ein @location-case(DATIVE) / in einer @noun-gender(Krankenhaus,NEUTER) / einem @word-needed(in)
    saying-where.2:
      say: S ich=i | V wohne=live:wohnen | P nah=near:nah am=at+DEFINITE@contraction(an,dem) Fluss=river .
      also:
        - P V S
        - ich wohne am Fluss.
        - am Fluss wohne ich.
    saying-where.3:
      say: S die=DEFINITE Schlüssel=key+PLURAL | V liegen=lie>be | P auf=on@place-marker(auf) dem=DEFINITE+DATIVE@location-case(DATIVE) Tisch=table .
      also: P V S
      not: auf dem Tisch > auf den Tisch / auf der Tisch @location-case(DATIVE) / dem Tisch auf @word-before-noun(auf)
    saying-where.4:
      say: S die=DEFINITE Katze=cat | V schläft=sleep | P unter=under@place-marker(unter) dem=DEFINITE+DATIVE@location-case(DATIVE) Bett=bed .
      also: P V S
      not: unter dem Bett > unter das Bett @location-case(DATIVE) / unter der Bett @noun-gender(Bett,NEUTER) / dem Bett unter @word-before-noun(unter)
    saying-where.5:
      say: S wir=we | V sind=be | P zu_Hause=at+home@fixed-expression(zu_Hause) .
      also: P V S
      not: sind zu_Hause > zu_Hause sind @verb-second / zu_Hause @word-needed(sind) / sind in_Hause @fixed-expression(zu_Hause)
    story.1:
      say: S Omar=omar | V arbeitet=work | P an=at einer=INDEFINITE+DATIVE Schule=school .
    story.2:
      say: T heute=today | V wacht=wake-up | S er=he | Tb spät=late-adv | Vb auf=wake-up+PART@split-verb(aufwachen) .
    story.3:
      say: S er=he | V frühstückt=eat+breakfast | P im=in+DEFINITE Bus=bus .
    story.4:
      say: T um=at:um acht=eight Uhr=oclock | V ist=be | S er=he | P im=in+DEFINITE Klassenzimmer=classroom .
    story.5:
      say: L aber=but | S die=DEFINITE Kinder=child+PLURAL | V sind=be | X nicht=not | P da=there:da .
    story.6:
      say: T um=at:um neun=nine Uhr=oclock | V ruft=call | S Sara=sara | Vb an=call+PART@split-verb(anrufen) .
    story.7:
      say: X Omar=omar , | T heute=today | V ist=be | S Feiertag=holiday !
  questions:
    - Wo frühstückt Omar? | Im Bus. | Zu Hause. | In der Schule.
    - Wann ruft Sara an? | Um neun Uhr. | Um acht Uhr. | In der Nacht.

yes-and-no:
  title: Ja und nein
  patterns:
    saying-no:
      name: Etwas verneinen
      shape:
        - S V kein O
        - S V nicht
        - S V nicht P
      notes: negation-with(kein) negation-after-verb negation-before-denied
      forms:
        - das Fleisch → kein Fleisch
        - der Kaffee → keinen Kaffee
        - Touristen → keine Touristen
    yes-no-questions:
      name: Ja-Nein-Fragen stellen
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question polite-you(Sie)
      forms:
        - du brauchst → brauchst du?
        - Sie sprechen → sprechen Sie?
  sentences:
    saying-no.1:
      say: S ich=i | V esse=eat | O kein=none@negation-with(kein) Fleisch=meat .
      not: kein > keine / keinen @noun-gender(Fleisch,NEUTER) / nein @negation-with(kein)
    saying-no.2:
      say: S Mia=mia | V trinkt=drink | O keinen=none+ACCUSATIVE@negation-with(kein) Kaffee=coffee .
      also: Kaffee trinkt Mia keinen.
      not: keinen > kein @object-case(ACCUSATIVE) / keine @noun-gender(Kaffee,MASCULINE) / nein @negation-with(kein)
    saying-no.3:
      say: X Entschuldigung=sorry , | S ich=i | V verstehe=understand | Xb nicht=not@negation-with(nicht) .
      also: S V Xb , X
      not: verstehe nicht > nicht verstehe @negation-after-verb / verstehe kein / verstehe nein @negation-with(nicht)
    saying-no.4:
      say: S wir=we | V sind=be | C keine=none@negation-with(kein) Touristen=tourist+PLURAL .
      also: Touristen sind wir keine.
    saying-no.5:
      say: S das=DEFINITE Handy=phone:das_Handy | V ist=be | X nicht=not@negation-with(nicht) | P in=in der=DEFINITE+DATIVE Tasche=bag .
      also: P V S X
      not: ist nicht > nicht ist @negation-after-verb / ist kein / ist nein @negation-with(nicht)
    yes-no-questions.1:
      say: V sprechen=speak | S Sie=you:Sie+POLITE@polite-you(Sie) | O Englisch=english ?
      also: S V O
      not: sprechen Sie > sprichst Sie / sprecht Sie @verb-agrees / tun Sie sprechen @word-not-needed(tun)
    yes-no-questions.2:
      say: V brauchst=need@verb-first-in-question | S du=you | O Hilfe=help-noun ?
      also: S V O
      not: brauchst du Hilfe > du Hilfe brauchst @verb-first-in-question / braucht du Hilfe / brauchen du Hilfe @verb-agrees
    yes-no-questions.3:
      say: V hält=stop@stem-changes(halten) | S der=DEFINITE Zug=train | P hier=here ?
      also: V P S / S V P
      not: hält der Zug hier > der Zug hier hält @verb-first-in-question / haltet der Zug hier @stem-changes(halten) / halten der Zug hier @verb-agrees
    yes-no-questions.4:
      say: V ist=be | S Leo=leo | P im=in+DEFINITE@contraction(in,dem) Hotel=hotel ?
      also: S V P
    yes-no-questions.5:
      say: V kennen=know:kennen@verb-first-in-question | S sie=they | O die=DEFINITE Adresse=address ?
      also: S V O
    story.1:
      say: S die=DEFINITE Katze=cat | V frisst=eat:fressen | X nicht=not , | L2 und=and | S2 Herr_Silva=mr-silva | V2 ruft=call | O2 Sara=sara | V2b an=call+PART .
      clauses: 2=main
    story.2:
      say: V braucht=need | S die=DEFINITE Katze=cat | O Medikamente=medicine+PLURAL ?
    story.3:
      say: X tut_mir_leid=sorry:tut_mir_leid , | O das=that:das | V weiß=know | S ich=i | Xb nicht=not .
    story.4:
      say: T am=at+DEFINITE Abend=evening | V sieht=see | S Sara=sara | O Tom=tom und=and die=DEFINITE Katze=cat | P im=in+DEFINITE Garten=garden .
    story.5:
      say: X Tom=tom , | V fütterst=feed | S du=you | O die=DEFINITE Katze=cat ?
    story.6:
      say: X ja=yes , | L und=and | S Mia=mia | V füttert=feed | O die=DEFINITE Katze=cat | Xb auch=also .
    story.7:
      say: X Herr_Silva=mr-silva , | S die=DEFINITE Katze=cat | V braucht=need | O keinen=none Arzt=doctor !
  questions:
    - Wo sieht Sara die Katze? | Im Garten. | Unter dem Bett. | Am Fluss.
    - Wer füttert die Katze? | Tom und Mia. | Sara und Omar. | Leo und Nina.

family:
  title: Familie
  patterns:
    having-something:
      name: Sagen, was man hat
      shape: S haben O
      notes: have-with(haben) object-case(ACCUSATIVE)
      forms:
        - ich habe, du hast, er hat, wir haben
        - der Hund → einen Hund
        - die Tochter → eine Tochter
        - das Auto → ein Auto
    whose-it-is:
      name: Sagen, wem etwas gehört
      shape:
        - S V mein C
        - S V Saras C
      notes: possessive-agrees owner-before-thing
      forms:
        - ich → mein, du → dein, er → sein, sie → ihr, wir → unser
        - mein Vater, meine Mutter, meine Eltern
        - Sara → Saras Mann
  sentences:
    having-something.1:
      say: S Tom=tom | V hat=have@have-with(haben) | O einen=INDEFINITE+ACCUSATIVE@object-case(ACCUSATIVE) Hund=dog .
      also: O V S
      not: hat einen > hat ein @object-case(ACCUSATIVE) / hat eine @noun-gender(Hund,MASCULINE) / habt einen @verb-agrees
    having-something.2:
      say: S ich=i | V habe=have@have-with(haben) | O einen=INDEFINITE+ACCUSATIVE@object-case(ACCUSATIVE) älteren_Bruder=older-brother .
      also: O V S
      not: habe einen > habe ein / habe einem @object-case(ACCUSATIVE) / hat einen @verb-agrees
    having-something.3:
      say: V haben=have@have-with(haben) | S Sie=you:Sie+POLITE | O Kinder=child+PLURAL ?
      also: S V O
      not: haben > hast / habt / habe @verb-agrees
    having-something.4:
      say: S sie=they | V haben=have@have-with(haben) | O eine=INDEFINITE Tochter=daughter .
      also: O V S
    having-something.5:
      say: S wir=we | V haben=have | O kein=none@absence-with(kein) Auto=car .
      not: kein > keine / keinen @noun-gender(Auto,NEUTER) / nicht @negation-with(kein)
    whose-it-is.1:
      say: S das=this:das | V ist=be | C meine=my@possessive-agrees Familie=family .
      also: C V S
      not: meine Familie > mein Familie / meinen Familie @possessive-agrees / Familie meine @word-before-noun(meine)
    whose-it-is.2:
      say: S Omar=omar | V ist=be | C Saras=sara+GENITIVE@owner-before-thing Mann=husband:der_Mann .
      also: C V S
      not: Saras Mann > Sara Mann / Mann Sara @owner-case(GENITIVE) / Saras ihr Mann @word-not-needed(ihr)
    whose-it-is.3:
      say: V ist=be | S das=this:das | C dein=your@possessive-agrees Regenschirm=umbrella ?
      also: S V C
      not: dein > deine @possessive-agrees / deinen @complement-case(NOMINATIVE) / du @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S ihre=her@possessive-agrees Mutter=mother | V ist=be | C Krankenschwester=nurse .
      also: C V S
    whose-it-is.5:
      say: S unsere=our@possessive-agrees Eltern=parent | V haben=have | O einen=INDEFINITE+ACCUSATIVE Bauernhof=farm .
      also: O V S
      not: unsere > unser @possessive-agrees / unseren @subject-case(NOMINATIVE) / uns @form-needed(POSSESSIVE)
    story.1:
      say: S Mia=mia | V findet=find | P in=in Herrn_Silvas=mr-silva+GENITIVE Buch=book | O ein=INDEFINITE Foto=photo .
    story.2:
      say: P auf=on>in dem=DEFINITE+DATIVE Foto=photo | V sitzt=sit>be | S ein=INDEFINITE junger=young Mann=man | Pb auf=on einem=INDEFINITE+DATIVE Motorrad=motorcycle .
    story.3:
      say: V ist=be | S das=this:das | C Ihr=your:Ihr+POLITE Sohn=son ?
    story.4:
      say: X nein=no , | C das=that:das | V bin=be | S ich=i !
    story.5:
      say: S das=DEFINITE Motorrad=motorcycle | V steht=stand>be | P in=in meiner=my Garage=garage , | L2 und=and | S2 ich=i | V2 habe=have | O2 den=DEFINITE+ACCUSATIVE Schlüssel=key .
      clauses: 2=main
    story.6:
      say: V haben=have | S Sie=you:Sie+POLITE | T heute=today | O Zeit=time ?
    story.7:
      say: T am=at+DEFINITE Nachmittag=afternoon | V sehen=see | S die=DEFINITE Nachbarn=neighbor+PLURAL | O Mia=mia und=and Herrn_Silva=mr-silva | P auf=on dem=DEFINITE+DATIVE Motorrad=motorcycle !
  questions:
    - Wo findet Mia das Foto? | In einem Buch. | In einer Tasche. | In der Garage.
    - Wer ist der Mann auf dem Foto? | Herr Silva. | Herrn Silvas Sohn. | Saras Mann.

at-home:
  title: Zu Hause
  patterns:
    describing-things:
      name: Sagen, wie etwas ist
      shape: S ist C
      notes: complement-after-verb word-never-changes(klein)
      forms:
        - die Küche ist klein
        - die Zimmer sind klein
    what-is-there:
      name: Sagen, was es an einem Ort gibt
      shape:
        - P V S
        - P gibt es O
      notes: place-first existing-thing-after-verb existence-with(es_gibt)
      forms:
        - ist, steht, liegt → sind, stehen, liegen
        - ein Baum → es gibt einen Baum
  sentences:
    describing-things.1:
      say: S die=DEFINITE Küche=kitchen | V ist=be | C klein=small@word-never-changes(klein) .
      also: C V S
      not: ist klein > ist kleine @word-never-changes(klein) / klein @word-needed(ist) / klein ist @verb-second
    describing-things.2:
      say: S das=DEFINITE Wasser=water | V ist=be | C kalt=cold@word-never-changes(kalt) .
      also: C V S
      not: ist kalt > ist kaltes @word-never-changes(kalt) / kalt @word-needed(ist) / sind kalt @verb-agrees
    describing-things.3:
      say: S Ihr=your:Ihr+POLITE Haus=house | V ist=be | C schön=beautiful@word-never-changes(schön) !
      also: C V S / V S C
    describing-things.4:
      say: V sind=be | S die=DEFINITE Handtücher=towel+PLURAL | C sauber=clean@word-never-changes(sauber) ?
      also: S V C
      not: sauber > saubere / sauberen / sauberes @word-never-changes(sauber)
    describing-things.5:
      say: S ich=i | V bin=be | C sehr=very@word-before-word(sehr,müde) müde=tired .
      also: C V S
      not: sehr müde > müde sehr @word-before-word(sehr,müde) / viel müde @word-for-this-sense(sehr,viel) / sehr müden @word-never-changes(müde)
    what-is-there.1:
      say: P im=in+DEFINITE Garten=garden | V steht=stand>exist@existence-with(steht) | S@existing-thing-after-verb ein=INDEFINITE Baum=tree .
      also: S V P
      not: steht ein Baum > ein Baum steht @verb-second / steht einen Baum @subject-case(NOMINATIVE) / stehen ein Baum @verb-agrees
    what-is-there.2:
      say: P im=in+DEFINITE Regal=shelf | V stehen=stand>exist@existence-with(stehen) | S@existing-thing-after-verb Tassen=cup+PLURAL .
      also: S V P
      not: stehen Tassen > steht Tassen @verb-agrees / Tassen stehen @verb-second / Tassen @word-needed(stehen)
    what-is-there.3:
      say: V gibt=exist@existence-with(es_gibt) | S es=it>exist+PLACEHOLDER | P im=in+DEFINITE Bad=bathroom | O eine=INDEFINITE Dusche=shower ?
      also: V S O P / S V (P O) / P V S O
      not: gibt es > gibt @word-needed(es) / geben es @verb-agrees / gibt er @existence-with(es_gibt)
    what-is-there.4:
      say: P im=in+DEFINITE Kühlschrank=fridge | V ist=be>exist | S keine=none@absence-with(kein) Milch=milk .
      also:
        - S V P
        - Milch ist keine im Kühlschrank.
      not: keine > kein / keinen @noun-gender(Milch,FEMININE) / nein @negation-with(kein)
    what-is-there.5:
      say: P in=in meinem=my+DATIVE Zimmer=room | V ist=be>exist@existence-with(ist) | S@existing-thing-after-verb eine=INDEFINITE Maus=mouse !
      also: S V P
    story.1:
      say: S Mias=mia+GENITIVE Wohnung=apartment | V ist=be | C schön=nice , | L2 aber=but | S2 es=it>exist+PLACEHOLDER | V2 gibt=exist | O2 keine=none Stühle=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T heute=today | V ist=be | S ihr=her Geburtstag=birthday , | L2 und=and | S2 sie=she | V2 ist=be | C2 allein=alone .
      clauses: 2=main
    story.3:
      say: T am=at+DEFINITE Abend=evening | V hört=hear | S sie=she | O ein=INDEFINITE Geräusch=noise .
    story.4:
      say: P vor=in-front der=DEFINITE+DATIVE Tür=door | V stehen=stand>exist | S Leute=people !
    story.5:
      say: S es=it>they | V sind=be | C ihre=her Nachbarn=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V bringt=bring | O einen=INDEFINITE Kuchen=cake , | L2 und=and | S2 jeder=everyone:jeder | V2 bringt=bring:mitbringen | O2 einen=INDEFINITE Stuhl=chair | V2b mit=bring:mitbringen+PART .
      clauses: 2=main
    story.7:
      say: T jetzt=now | V ist=be | S die=DEFINITE Wohnung=apartment | C voll=full , | L2 und=and | S2 Mia=mia | V2 ist=be | C2 glücklich=happy .
      clauses: 2=main
  questions:
    - Wer steht vor der Tür? | Mias Nachbarn. | Mias Eltern. | Mias älterer Bruder.
    - Was bringt jeder mit? | Einen Stuhl. | Eine Tasse. | Ein Buch.

food:
  title: Essen
  patterns:
    liking-things:
      name: Sagen, was man mag
      shape: S mögen O
      notes: like-with(mögen) stem-changes(mögen)
      forms:
        - ich mag, du magst, er mag
        - wir mögen, ihr mögt, sie mögen
    wanting-and-ordering:
      name: Wünschen und bestellen
      shape:
        - S möchte O
        - S hätte gern O
      notes: want-with(möchte) request-with(hätte_gern)
      forms:
        - ich will, du willst, er will, wir wollen
        - ich möchte, du möchtest, er möchte, wir möchten
        - ich hätte gern, wir hätten gern
  sentences:
    liking-things.1:
      say: S ich=i | V mag=like@like-with(mögen) | O Schokolade=chocolate .
      also: O V S
      not: ich mag > ich möge @stem-changes(mögen) / ich magst @verb-agrees / mir mag @like-with(mögen)
    liking-things.2:
      say: V magst=like@stem-changes(mögen) | S du=you | O Käse=cheese ?
      also: S V O
      not: magst du > mag du / mögt du @verb-agrees / magst dir @like-with(mögen)
    liking-things.3:
      say: S meine=my Tochter=daughter | V mag=like@like-with(mögen) | O kein=none Gemüse=vegetable .
      not: mag kein > mögt kein @stem-changes(mögen) / mögen kein @verb-agrees / mag keinen @noun-gender(Gemüse,NEUTER)
    liking-things.4:
      say: S wir=we | V mögen=like@like-with(mögen) | O dieses=this Restaurant=restaurant .
      also: O V S
      not: mögen dieses > mag dieses @verb-agrees / mögen diese / mögen diesen @noun-gender(Restaurant,NEUTER)
    liking-things.5:
      say: S die=DEFINITE Kinder=child+PLURAL | V lieben=love@like-with(lieben) | O Eis=ice-cream .
      also:
        - O V S
        - Kinder lieben Eis.
    wanting-and-ordering.1:
      say: S ich=i | V möchte=want:möchten@want-with(möchte) | O ein=INDEFINITE Sandwich=sandwich .
      also: O V S
      not: möchte > möchten / möchtest / möchtet @verb-agrees
    wanting-and-ordering.2:
      say: V möchten=want:möchten@want-with(möchten) | S Sie=you:Sie+POLITE | O Zucker=sugar ?
      also: S V O
      not: möchten Sie Zucker > möchtest Sie Zucker / möchtet Sie Zucker @verb-agrees / Sie Zucker möchten @verb-first-in-question
    wanting-and-ordering.3:
      say: S sie=she | V will=want@want-with(wollen) | O keinen=none+ACCUSATIVE Reis=rice .
      also: Reis will sie keinen.
      not: will keinen > wollt keinen @stem-changes(wollen) / willst keinen @verb-agrees / will kein @object-case(ACCUSATIVE)
    wanting-and-ordering.4:
      say: S ich=i | V hätte=have+SUBJUNCTIVE>want@request-with(hätte_gern) | X gern=gladly | O einen=INDEFINITE+ACCUSATIVE Salat=salad , | Xb bitte=please .
      also:
        - S V (X Xb) O / Xb , S V X O / O V S X , Xb
        - X V S O , Xb / O V S Xb X
        - O , Xb ~S ~V ~X
        - (S V X O / O V S X / X V S O) ~Xb
      not: hätte gern einen > gern hätte einen @verb-second / hatte gern einen @request-with(hätte_gern) / hätte gern ein @object-case(ACCUSATIVE)
    wanting-and-ordering.5:
      say: S wir=we | V möchten=want:möchten@want-with(möchten) | X bitte=please | O Saft=juice .
      also:
        - (S V O / O V S) , X / X , S V O
        - Saft, bitte.
    story.1:
      say: S Sara=sara | V hat=have>be | O Hunger=hunger>hungry | L2 und=and | V2 möchte=want:möchten | O2 Suppe=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V kocht=cook , | L2 aber=but | S2 seine=his Suppe=soup | V2 ist=be | C2 sehr=very salzig=salty .
      clauses: 2=main
    story.3:
      say: V magst=like | S du=you | O meine=my Suppe=soup ?
    story.4:
      say: S ich=i | V mag=like | O die=DEFINITE Schüssel=bowl .
    story.5:
      say: S Omar=omar | V probiert=taste-verb | O die=DEFINITE Suppe=soup | L2 und=and | V2 ruft=call | O2 ein=INDEFINITE Restaurant=restaurant | V2b an=call+PART .
      clauses: 2=main
    story.6:
      say: S wir=we | V möchten=want:möchten | X bitte=please | O eine=INDEFINITE Pizza=pizza .
    story.7:
      say: S der=DEFINITE Kellner=waiter | V kennt=know:kennen | O ihre=their Adresse=address | T schon=already .
  questions:
    - Was mag Sara? | Die Schüssel. | Die Suppe. | Das Brot.
    - Was bestellt Omar? | Eine Pizza. | Einen Salat. | Reis.

shopping:
  title: Einkaufen
  patterns:
    what-kind:
      name: Dinge näher beschreiben
      shape: S V O
      notes: adjective-before-noun adjective-agrees adjective-ending-after(ein)
      forms:
        - der gute Preis → ein guter Preis
        - die große Tasche → eine große Tasche
        - das weiße Hemd → ein weißes Hemd
        - die neuen Schuhe → neue Schuhe
    counting-and-amounts:
      name: Zahlen und Mengen
      shape: S V drei O
      notes: word-before-noun(drei) plural-form
      forms:
        - eine Tomate → drei Tomaten
        - ein Ei → sechs Eier
        - eine Flasche Wasser → zwei Flaschen Wasser
  sentences:
    what-kind.1:
      say: S ich=i | V möchte=want:möchten | O ein=INDEFINITE weißes=white@adjective-ending-after(ein) Hemd=shirt .
      also: O V S
      not: weißes Hemd > Hemd weißes @adjective-before-noun / weiß Hemd / weißer Hemd @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V braucht=need | O neue=new@adjective-agrees Schuhe=shoe+PLURAL .
      also: O V S
      not: neue Schuhe > Schuhe neue @adjective-before-noun / neu Schuhe / neues Schuhe @adjective-agrees
    what-kind.3:
      say: V haben=have | S Sie=you:Sie+POLITE | O einen=INDEFINITE+ACCUSATIVE großen=big@adjective-ending-after(einen) Karton=box ?
      also: S V O
    what-kind.4:
      say: S sie=she | V mag=like | O das=DEFINITE rote=red@adjective-ending-after(das) Kleid=dress .
      also: O V S
      not: rote > rotes / roten / rot @adjective-ending-after(das)
    what-kind.5:
      say: S das=that:das | V ist=be | C ein=INDEFINITE guter=good@adjective-ending-after(ein) Preis=price .
      also: C V S
      not: guter > gute @adjective-ending-after(ein) / gutes / gut @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kauft=buy | O drei=three Tomaten=tomato+PLURAL@plural-form .
      also: O V S
      not: drei Tomaten > drei Tomate @plural-form / Tomaten drei @word-before-noun(drei) / drei von Tomaten @word-not-needed(von)
    counting-and-amounts.2:
      say: S wir=we | V brauchen=need | O sechs=six Eier=egg+PLURAL@plural-form .
      also: O V S
      not: sechs Eier > sechs Ei @plural-form / Eier sechs @word-before-noun(sechs) / sechs Eiern @object-case(ACCUSATIVE)
    counting-and-amounts.3:
      say: S ich=i | V möchte=want:möchten | O zwei=two Flaschen=bottle+PLURAL@plural-form Wasser=water .
      also: O V S
      not: Flaschen Wasser > Flasche Wasser @plural-form / Flaschen von Wasser @word-not-needed(von) / Flaschen das Wasser @no-article
    counting-and-amounts.4:
      say: P in=in dieser=this+DATIVE Straße=street | V gibt=exist | S es=it>exist+PLACEHOLDER | O viele=many Geschäfte=store+PLURAL@plural-form .
      also: S V (P O) / O V S P
    counting-and-amounts.5:
      say: S ich=i | V habe=have | O ein_bisschen=a-little@word-before-noun(ein_bisschen) Geld=money .
      also:
        - O V S
        - Geld habe ich ein bisschen.
    story.1:
      say: S Leo=leo | V möchte=want:möchten | O einen=INDEFINITE neuen=new Mantel=coat .
    story.2:
      say: S er=he und=and Mia=mia | V sind=be | P in=in einem=INDEFINITE+DATIVE teuren=expensive Geschäft=store .
    story.3:
      say: S Leo=leo | V probiert=try-on | O fünf=five schwarze=black und=and vier=four blaue=blue Mäntel=coat+PLURAL | Vb an=try-on+PART .
    story.4:
      say: S diese=this Mäntel=coat+PLURAL | V gefallen=like:gefallen@liked-thing-is-subject(gefallen) | E ihm=he+DATIVE | X nicht=not .
    story.5:
      say: T dann=then | V sieht=see | S er=he | P auf=on einem=INDEFINITE+DATIVE Stuhl=chair | O einen=INDEFINITE braunen=brown Mantel=coat .
    story.6:
      say: S ich=i | V will=want | O diesen=this schönen=beautiful Mantel=coat !
    story.7:
      say: X Leo=leo , | S das=that:das | V ist=be | C dein=your alter=old Mantel=coat .
  questions:
    - Wie viele schwarze Mäntel probiert Leo an? | Fünf. | Vier. | Zwei.
    - Welcher Mantel gefällt Leo? | Sein alter Mantel. | Ein blauer Mantel. | Mias Mantel.

getting-to-know-you:
  title: Sich kennenlernen
  patterns:
    asking-what-who:
      name: Fragen mit „was“ und „wer“
      shape:
        - was V S ?
        - wer V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Fragen mit „wo“ und „wann“
      shape:
        - wo V S ?
        - wann V S ?
      notes: question-word-first verb-after-question-word subject-after-verb-in-question
  sentences:
    asking-what-who.1:
      say: O was=what@question-word-first | V studierst=study | S du=you ?
      not: studierst du > du studierst @verb-after-question-word / studiert du / studieren du @verb-agrees
    asking-what-who.2:
      say: C wie=how>what@word-for-this-sense(wie,was) | V ist=be | S Ihr=your:Ihr+POLITE Name=name ?
      not: wie ist Ihr Name > wer ist Ihr Name @word-for-this-sense(wie,wer) / wie Ihr Name ist @verb-after-question-word / wie ist Ihre Name @noun-gender(Name,MASCULINE)
    asking-what-who.3:
      say: C wer=who@question-word-first | V ist=be | S die=DEFINITE große=tall Frau=woman [ dort=there>that ] ?
      not: wer ist > wen ist @complement-case(NOMINATIVE) / ist wer @question-word-first / wer sind @verb-agrees
    asking-what-who.4:
      say: O was=what@question-word-first | V bedeutet=mean | S dieses=this Wort=word ?
      not: bedeutet dieses Wort > dieses Wort bedeutet @verb-after-question-word / bedeuten dieses Wort @verb-agrees / bedeutet dieser Wort @noun-gender(Wort,NEUTER)
    asking-what-who.5:
      say: S wer=who@question-word-first | V hat=have | O eine=INDEFINITE Frage=question ?
    asking-where-when.1:
      say: P wo=where@question-word-first | V wohnst=live:wohnen | S du=you ?
      not: wo wohnst du > wo du wohnst @verb-after-question-word / wer wohnst du @word-for-this-sense(wo,wer) / wohin wohnst du @word-for-this-sense(wo,wohin)
    asking-where-when.2:
      say: T wann=when@question-word-first | V beginnt=start:beginnen | S die=DEFINITE Party=party ?
      not: wann beginnt > wenn beginnt @word-for-this-sense(wann,wenn) / beginnt wann @question-word-first / wann beginnen @verb-agrees
    asking-where-when.3:
      say: P wo=where@question-word-first | V ist=be | S die=DEFINITE Toilette=restroom ?
    asking-where-when.4:
      say: T wann=when@question-word-first | V schließt=close | S die=DEFINITE Bibliothek=library ?
      not: schließt die Bibliothek > die Bibliothek schließt @verb-after-question-word / schließen die Bibliothek @verb-agrees / schließt das Bibliothek @noun-gender(Bibliothek,FEMININE)
    asking-where-when.5:
      say: P wo=where@question-word-first | V sind=be | S unsere=our Gäste=guest+PLURAL ?
    story.1:
      say: S Leo=leo | V redet=talk | P im=in+DEFINITE Zug=train | M mit=with einer=INDEFINITE+DATIVE Frau=woman .
    story.2:
      say: P wo=where | V arbeiten=work | S Sie=you:Sie+POLITE ?
    story.3:
      say: S ich=i | V arbeite=work | P in=in einem=INDEFINITE+DATIVE Büro=office | Pb bei=near:bei der=DEFINITE+DATIVE alten=old Brücke=bridge .
    story.4:
      say: S meine=my jüngere_Schwester=younger-sister | V arbeitet=work | X auch=also | P dort=there , | L2 und=and | S2 ihre=her Chefin=boss:die_Chefin | V2 ist=be | C2 sehr=very streng=strict !
      clauses: 2=main
    story.5:
      say: C wie=how>what | V heißt=name+be | S Ihre=your:Ihr+POLITE jüngere_Schwester=younger-sister ?
    story.6:
      say: S sie=she | V heißt=name+be | C Mia=mia .
    story.7:
      say: S ich=i | V bin=be | C ihre=her sehr=very strenge=strict Chefin=boss:die_Chefin .
  questions:
    - Wo ist das Büro? | Bei der Brücke. | Bei der Bibliothek. | Beim Hotel.
    - Wer ist die Frau im Zug? | Mias Chefin. | Mias Ärztin. | Mias Nachbarin.

in-town:
  title: In der Stadt
  patterns:
    going-and-coming:
      name: Wohin und woher
      shape:
        - S V zu P
        - S V aus P
      notes: destination-marker(zu) source-marker(aus) preposition-takes-case(zu,DATIVE)
      forms:
        - zu + dem → zum Markt
        - zu + der → zur Schule
        - von + dem → vom Bahnhof
        - Paris → nach Paris, aus Paris
    giving-instructions:
      name: Anweisungen geben
      shape:
        - V Sie O
        - V O
      notes: verb-first-in-command polite-you(Sie) negative-command-with(nicht)
      forms:
        - Sie warten → warten Sie!
        - du schaust → schau!
        - du vergisst → vergiss!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V geht=go | P zum=to+DEFINITE@contraction(zu,dem) Markt=market .
      also: P V S
      not: zum > nach @word-for-this-sense(zu,nach) / zur @noun-gender(Markt,MASCULINE) / zu den @preposition-takes-case(zu,DATIVE)
    going-and-coming.2:
      say: S dieser=this Zug=train | V kommt=come | P aus=from:aus@source-marker(aus) Paris=paris .
      also: P V S
      not: aus Paris > Paris aus @word-before-noun(aus) / Paris @word-needed(aus) / aus dem Paris @word-not-needed(dem)
    going-and-coming.3:
      say: V fährt=go:fahren@motion-verb-kind(fahren) | S dieser=this Bus=bus | P zum=to+DEFINITE@destination-marker(zu) Flughafen=airport ?
      also: S V P
      not: zum > nach @word-for-this-sense(zu,nach) / zur @noun-gender(Flughafen,MASCULINE) / zu den @preposition-takes-case(zu,DATIVE)
    going-and-coming.4:
      say: T samstags=on+saturday | V gehen=go | S wir=we | P zum=to+DEFINITE@destination-marker(zu) Strand=beach .
      also: S V T P / P V S T
    going-and-coming.5:
      say: S ich=i | V gehe=go>walk | M zu_Fuß=on+foot>walk | P vom=from+DEFINITE@source-marker(von) Bahnhof=station | Pb zum=to+DEFINITE@destination-marker(zu) Büro=office .
      also:
        - S V P (M Pb) / P V S (M Pb) / P Pb V S M / M V S P Pb / Pb V S (P M)
        - S V P Pb ~M
    giving-instructions.1:
      say: V öffnen=open+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE@polite-you(Sie) | X bitte=please | O die=DEFINITE Tür=door .
      also:
        - X V S O / V S O , X
        - bitte die Tür öffnen.
        - die Tür bitte öffnen.
        - die Tür öffnen, bitte.
      not: öffnen Sie > öffnen @word-needed(Sie) / öffne Sie / öffnet Sie @form-matches-listener
    giving-instructions.2:
      say: V biegen=turn+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | P an=at der=DEFINITE+DATIVE Ecke=corner | Pb rechts=right-direction | Vb ab=turn+PART@split-verb(abbiegen) .
      also: P V S Pb Vb / V S Pb P Vb
    giving-instructions.3:
      say: V schau=look+IMPERATIVE@command-form | P auf=on>at die=DEFINITE Karte=map .
      not: schau > schaust / schauen @command-form / schaut @form-matches-listener
    giving-instructions.4:
      say: V vergiss=forget+IMPERATIVE@command-form | O dein=your Ticket=ticket | X nicht=not@negative-command-with(nicht) !
      also:
        - V X O
        - dein Ticket nicht vergessen!
      not: vergiss > vergesse @stem-changes(vergessen) / vergisst / vergessen @command-form
    giving-instructions.5:
      say: V warten=wait+IMPERATIVE | S@subject-after-verb Sie=you-plural:Sie+POLITE@polite-you(Sie) | X bitte=please | P hier=here .
      also:
        - X V S P / V S P , X
        - bitte hier warten.
        - hier bitte warten.
        - hier warten, bitte.
    story.1:
      say: S Mia=mia | V geht=go | M mit=with Toms=tom+GENITIVE Hund=dog | P in=into>to den=DEFINITE+ACCUSATIVE Park=park .
    story.2:
      say: S sie=she | V vergisst=forget | O den=DEFINITE Weg=way-route nach_Hause=to+home | L2 und=and | V2 ruft=call | O2 Tom=tom | V2b an=call+PART .
      clauses: 2=main
    story.3:
      say: X@response-first keine_Sorge=not+worry , | V folge=follow+IMPERATIVE | O dem=DEFINITE+DATIVE@verb-takes-case(folgen,DATIVE) Hund=dog .
    story.4:
      say: S der=DEFINITE Hund=dog | V läuft=run | P vom=from+DEFINITE Park=park | Pb zum=to+DEFINITE Markt=market .
    story.5:
      say: P dort=there | V sitzt=sit | S der=DEFINITE Hund=dog | L2 und=and | V2 schaut=look | P2 auf=on>at einen=INDEFINITE großen=big Knochen=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V wartet=wait | T zehn=ten Minuten=minute+PLURAL | L2 und=and | V2 kauft=buy | T2 dann=then | O2 den=DEFINITE Knochen=bone .
      clauses: 2=main
    story.7:
      say: T jetzt=now | V erinnert=remember | O sich=REFLEXIVE+remember | S der=DEFINITE Hund=dog | Ob an=at den=DEFINITE Weg=way-route nach_Hause=to+home !
  questions:
    - Wohin läuft der Hund? | Zum Markt. | Zum Bahnhof. | Zum Strand.
    - Was kauft Mia? | Einen Knochen. | Eine Karte. | Ein Ticket.

free-time:
  title: Freizeit
  patterns:
    being-able:
      name: Sagen, was man kann
      shape: S kann … Vb
      notes: ability-with(können) second-verb-last plain-verb-with(können)
      forms:
        - ich kann, du kannst, er kann
        - wir können, ihr könnt, sie können
    how-often:
      name: Sagen, wie oft
      shape:
        - S V T O
        - T V S O
      notes: frequency-after-verb verb-second
      forms:
        - immer, oft, manchmal, nie
        - jeden Tag, einmal pro Woche
  sentences:
    being-able.1:
      say: S ich=i | V kann=can@ability-with(können) | Vb schwimmen=swim .
      also: Vb V S
      not: kann schwimmen > kann schwimme @one-verb-changes / kann zu schwimmen @plain-verb-with(können) / können schwimmen @verb-agrees
    being-able.2:
      say: S Omar=omar | V kann=can@ability-with(können) | O Gitarre=guitar | Vb spielen=play-music .
      also: O V S Vb / O Vb V S
      not: Gitarre spielen > spielen Gitarre @second-verb-last / Gitarre spielt @one-verb-changes / Gitarre zu spielen @plain-verb-with(können)
    being-able.3:
      say: V kannst=can@ability-with(können) | S du=you | Vb tanzen=dance ?
      also: S V Vb
      not: kannst du tanzen > kann du tanzen @verb-agrees / kannst du tanzt @one-verb-changes / kannst tanzen du @second-verb-last
    being-able.4:
      say: S mein=my Vater=father | V kann=can@ability-with(können) | X nicht=not | Vb singen=sing .
      also: Vb V S X
    being-able.5:
      say: S wir=we | V können=can@ability-with(können) | T morgen=tomorrow | Vb kommen=come .
      also:
        - T V S Vb
        - Vb V S T
      not: können morgen kommen > können kommen morgen @second-verb-last / morgen können kommen @verb-second / kann morgen kommen @verb-agrees
    how-often.1:
      say: S Leo=leo | V reist=travel | T oft=often@frequency-after-verb .
      also: T V S
      not: Leo reist oft > Leo oft reist @frequency-after-verb / oft Leo reist @verb-second / Leo reisen oft @verb-agrees
    how-often.2:
      say: S ich=i | V lese=read | T jeden=every+ACCUSATIVE@time-case(ACCUSATIVE) Tag=day .
      also: T V S
      not: jeden > jeder / jedem @time-case(ACCUSATIVE) / jede @noun-gender(Tag,MASCULINE)
    how-often.3:
      say: S wir=we | V schauen=watch:schauen | T manchmal=sometimes@frequency-after-verb | O alte=old Filme=movie+PLURAL .
      also:
        - T V S O / O V S T
        - S V O T
      not: wir schauen manchmal > wir manchmal schauen @frequency-after-verb / manchmal wir schauen @verb-second / wir schaut manchmal @verb-agrees
    how-often.4:
      say: S sie=she | V hört=listen:hören | P im=in+DEFINITE Auto=car | T immer=always@frequency-after-verb | O Musik=music .
      also:
        - S V (T (P O) / O T P) / P V S T O / O V S T P / T V S (P O)
        - O V S P T
    how-often.5:
      say: S sie=they | V spielen=play | T einmal=once pro=every:pro Woche=week | O Tennis=tennis .
      also: T V S O / O V S T / S V O T
    story.1:
      say: S Nina=nina | V geht=go | T oft=often | P zum=to+DEFINITE Fluss=river , | L2 aber=but | S2 sie=she | V2 kann=can | X2 nicht=not | V2b schwimmen=swim .
      clauses: 2=main
    story.2:
      say: S Herr_Silva=mr-silva | V schwimmt=swim | P dort=there | T jeden=every Morgen=morning .
    story.3:
      say: V können=can | S Sie=you:Sie+POLITE | O es=it | R mir=i+DATIVE | Vb beibringen=teach ?
    story.4:
      say: "X ja=yes , | L aber=but | S ich=i | V brauche=need | Xb auch=also | O Hilfe=help-noun : | S2 Ich=i | V2 kann=can | O2 keine=none Fotos=photo+PLURAL | V2b verschicken=send:verschicken ."
      clauses: 2=main
    story.5:
      say: S sie=they | V üben=practice-verb | T jeden=every Samstag=saturday | M zusammen=together .
    story.6:
      say: T jetzt=now | V kann=can | S Nina=nina | Vb schwimmen=swim .
    story.7:
      say: L und=and | S Herr_Silva=mr-silva | V verschickt=send:verschicken | T jeden=every Tag=day | O zwanzig=twenty Fotos=photo+PLURAL von=of seiner=his Katze=cat !
  questions:
    - Wie oft üben Nina und Herr Silva zusammen? | Jeden Samstag. | Jeden Morgen. | Jeden Sonntag.
    - Was ist auf Herrn Silvas Fotos? | Seine Katze. | Sein Garten. | Der Fluss.
