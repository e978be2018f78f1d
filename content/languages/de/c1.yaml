emphasis:
  title: Hervorheben
  patterns:
    singling-out:
      name: Eine Person oder Sache hervorheben
      shape:
        - es war C , die … V
        - C war es , die … V
        - gerade S V …
      notes: single-out-with(es_war) relative-word-form emphasis-first
    leading-up:
      name: Auf das Wichtigste hinführen
      shape:
        - was S … V , ist C
        - alles , was S … V , ist C
      notes: lead-up-with(was) verb-last-in-subclause verb-first-after-clause
  sentences:
    singling-out.1:
      say: S es=it+PLACEHOLDER | V war=be+PAST@single-out-with(es_war) | C Nina=nina , | S2 die=RELATIVE | O2 das=DEFINITE Fossil=fossil | P2 bei=near:bei der=DEFINITE+DATIVE alten=old Brücke=bridge | V2 gefunden=find+PARTICIPLE hat=have>PERFECT .
      clauses: 2=in-C
      also:
        - (S V C / C V S) , S2 (O2 P2) V2
        - das Fossil bei der alten Brücke hat Nina gefunden.
        - Nina hat das Fossil bei der alten Brücke gefunden.
      not: die > wer @word-for-this-sense(die,wer) / dass @relative-with(die) / was @relative-word-form
    singling-out.2:
      say: X@particle-before-focus(gerade) gerade=precisely:gerade+FOCUS@single-out-with(gerade) | S die=DEFINITE Schlichtheit=simplicity | V macht=make | O dieses=this Design=design | C so=so-degree schön=beautiful .
      also: O V X S C
    singling-out.3:
      say: S Sie=you:Sie+POLITE | V waren=be+PAST | C es=it+PLACEHOLDER@single-out-with(waren_es) , | S2 die=RELATIVE | O2 mich=i+ACCUSATIVE | V2 ermutigte=reassure+PAST , | L3 als=when-link:als | S3 ich=i | O3 das=DEFINITE Atelier=studio | V3 schließen=close wollte=want+PAST .
      clauses: 2=in-S 3=under-2
      also: C V S , S2 O2 V2 , L3 S3 O3 V3 / L3 S3 O3 V3 , V (S C) , S2 O2 V2 / (S V C / C V S) , S2 O2 , L3 S3 O3 V3 , V2
      not: waren es , die > war es , die @verb-agrees / waren es , wer @word-for-this-sense(die,wer) / waren es , dass @relative-with(die)
    singling-out.4:
      say: P@emphasis-first in=in Tokio=tokyo | V war=be+PAST@single-out-with(war_es) | S es=it+PLACEHOLDER , | P2 wo=where-link | S2 wir=we | T2 zum_ersten_Mal=first-time | O2 an=at>on einem=INDEFINITE+DATIVE großen=large Projekt=project | V2 zusammengearbeitet=collaborate+PARTICIPLE haben=have>PERFECT .
      clauses: 2=in-P
      also:
        - S V P , P2 S2 T2 O2 V2
        - in Tokio haben wir zum ersten Mal an einem großen Projekt zusammengearbeitet.
    singling-out.5:
      say: S es=it+PLACEHOLDER | V ist=be@single-out-with(es_ist) | C sein=his Sarkasmus=sarcasm , | S2 der=RELATIVE | O2 seine=his Kollegen=colleague+PLURAL | V2 kränkt=offend , | Cb@long-phrase-last nicht=not seine=his Kritik=criticism .
      clauses: 2=in-C
      also:
        - (S V C / C V S) , (S2 O2 V2 , Cb / Cb , S2 O2 V2) / C , Cb , V S , S2 O2 V2
        - sein Sarkasmus kränkt seine Kollegen, nicht seine Kritik.
        - sein Sarkasmus, nicht seine Kritik, kränkt seine Kollegen.
      not: der > den / das @relative-word-form / dass @relative-with(der)
    leading-up.1:
      say: O2 was=what@lead-up-with(was) | S2@subject-before-verb ich=i | V2 brauche=need , | V ist=be | C ein=INDEFINITE geräumiges=spacious Zimmer=room mit=with guter=good Belüftung=ventilation .
      clauses: 2=S
      also: C V , O2 S2 V2
      not: was ich brauche > was brauche ich @verb-last-in-subclause / dass ich brauche / welches ich brauche @lead-up-with(was)
    leading-up.2:
      say: O2 was=what@lead-up-with(was) | S2 wir=we | M2 an=at>about Nina=nina | M2b am_meisten=most | V2 bewundern=admire , | V ist=be | C ihre=her Widerstandskraft=resilience in=in schwierigen=difficult Zeiten=times-period .
      clauses: 2=S
      also: O2 S2 M2b M2 V2 , V C / C V , O2 S2 (M2 M2b) V2
    leading-up.3:
      say: S2 was=what@lead-up-with(was) | O2 die=DEFINITE Forscher=researcher+PLURAL | V2 beunruhigt=worry-someone , | V ist=be | C der=DEFINITE Verlust=loss der=DEFINITE+GENITIVE Artenvielfalt=biodiversity in=in unseren=our Flüssen=river+PLURAL .
      clauses: 2=S
      also: C V , S2 O2 V2
      not: die Forscher beunruhigt > beunruhigt die Forscher @verb-last-in-subclause / die Forscher beunruhigen @verb-agrees / den Forschern beunruhigt @verb-takes-case(beunruhigen,ACCUSATIVE)
    leading-up.4:
      say: S alles=everything>all@lead-up-with(alles) , | O2 was=RELATIVE | S2 ich=i | T2 nach=after einer=INDEFINITE+DATIVE ermüdenden=tedious Besprechung=meeting | V2 will=want , | V ist=be | C ein=INDEFINITE erfrischender=refreshing Spaziergang=walk-noun .
      clauses: 2=in-S
      also: C V S , O2 S2 T2 V2 / T2 V (S , O2 S2 V2 , C / C S , O2 S2 V2)
      not: was > dass / welches / wer @fixed-pair(alles,was)
    leading-up.5:
      say: O2 was=what@lead-up-with(was) | S2 Sie=you:Sie+POLITE | T2 zuerst=first-adv | V2 tun=do:tun sollten=should , | V ist=be , | O3 alle=all>every Geräte=appliance+PLURAL | P3 in=in der=DEFINITE+DATIVE Küche=kitchen | V3 auszustecken=unplug+INFINITIVE .
      clauses: 2=S 3=C
      also: O2 S2 T2 V2 , V , P3 O3 V3 / O3 P3 V3 V , O2 S2 T2 V2
    story.1:
      say: T jeden=every Morgen=morning | V entdeckte=discover+PAST | S Herr_Silva=mr-silva , | L2 dass=that-clause | S2 ein=INDEFINITE weiterer=other:weitere Setzling=seedling | P2 aus=from:aus seinem=his Garten=garden | V2 verschwunden=disappear+PARTICIPLE war=be>PAST_PERFECT .
      clauses: 2=O
    story.2:
      say: S ich=i | V bin=be | C sicher=certain , | L2 dass=that-clause | S2 es=it+PLACEHOLDER | C2 Ihr=your:Ihr+POLITE Hund=dog | V2 ist=be , | S3 der=RELATIVE | O3 mein=my Gemüse=vegetable | V3 vernichtet=destroy:vernichten .
      clauses: 2=O 3=in-C2
    story.3:
      say: M widerstrebend=reluctantly:widerstrebend | V willigte=agree-consent+PAST | S Tom=tom | Vb ein=agree-consent+PART , | T2 eine=INDEFINITE kühle=chilly Nacht=night lang=for-duration | M2 mit=with ihm=he+DATIVE | O2 den=DEFINITE Garten=garden | V2 zu=INFINITIVE bewachen=watch:bewachen .
      clauses: 2=O
    story.4:
      say: O2 was=what | S2 sie=they | T2 um=at:um Mitternacht=midnight | V2 sahen=see+PAST , | V war=be+PAST | C eine=INDEFINITE Armee=army von=of Schnecken=snail+PLURAL , | S3 die=RELATIVE | P3 in_Richtung=toward Kopfsalat=lettuce | V3 marschierte=march-verb+PAST .
      clauses: 2=S 3=in-C
    story.5:
      say: T am=at+DEFINITE nächsten=next Tag=day | V erhielt=receive+PAST | S der=DEFINITE Hund=dog | O eine=INDEFINITE förmliche=formal Entschuldigung=apology und=and einen=INDEFINITE riesigen=enormous Knochen=bone .
  questions:
    - Wer hat das Gemüse vernichtet? | Schnecken. | Tauben. | Toms Hund.
    - Was bekam der Hund außer einer Entschuldigung? | Einen Knochen. | Einen Ball. | Eine Decke.

whatever-happens:
  title: Was auch geschieht
  patterns:
    no-matter-how:
      name: Sagen, dass das Ausmaß keine Rolle spielt
      shape:
        - egal wie C S V , S V …
        - so C S auch V , S V …
      notes: no-matter-with(egal_wie) verb-last-in-subclause subject-first
    covering-every-case:
      name: Jeden möglichen Fall einschließen
      shape:
        - was auch immer … V , S V …
        - S V … , ob S … V oder nicht
      notes: no-matter-with(auch_immer) whether-or-not-with(ob_…_oder_nicht) verb-last-in-subclause
      forms:
        - wer → wer auch immer
        - wohin → wohin auch immer
  sentences:
    no-matter-how.1:
      say: L2 egal=no-matter@no-matter-with(egal_wie) | C2@opener-first(wie) wie=how müde=tired | S2 Sara=sara | V2 ist=be , | S sie=she | V ist=be | R zu=to>with ihren=her Patienten=patient+PLURAL | T immer=always | C taktvoll=tactful .
      also:
        - L2 C2 S2 V2 , (S V T C R / R V S T C)
        - Sara ist immer taktvoll zu ihren Patienten, egal wie müde sie ist.
        - Sara ist zu ihren Patienten immer taktvoll, egal wie müde sie ist.
        - egal wie müde sie ist, Sara ist immer taktvoll zu ihren Patienten.
        - egal wie müde sie ist, Sara ist zu ihren Patienten immer taktvoll.
        - Sara ist, egal wie müde sie ist, immer taktvoll zu ihren Patienten.
        - Sara ist, egal wie müde sie ist, zu ihren Patienten immer taktvoll.
      not: wie müde Sara ist > wie müde ist Sara / wie Sara ist müde @verb-last-in-subclause / was müde Sara ist @no-matter-with(egal_wie)
    no-matter-how.2:
      say: L2 egal=no-matter@no-matter-with(egal_wie) | M2@opener-first(wie) wie=how sehr=very>much | S2 du=you | O2 mir=i+DATIVE | V2 schmeichelst=flatter , | S ich=i | V leihe=lend | R dir=you+DATIVE | O mein=my Auto=car | X nicht=not .
      also: L2 M2 S2 O2 V2 , (S V R X O / O V S R X) / (S V R (O X) / O V S R X) , L2 M2 S2 O2 V2
      not: du mir schmeichelst > du schmeichelst mir / schmeichelst du mir @verb-last-in-subclause / du mich schmeichelst @verb-takes-case(schmeicheln,DATIVE)
    no-matter-how.3:
      say: L2 egal=no-matter@no-matter-with(egal_wie) | T2@opener-first(wie) wie=how oft=often | S2 wir=we | O2 den=DEFINITE+ACCUSATIVE Balkon=balcony | V2 putzen=clean-verb:putzen , | S die=DEFINITE Tauben=pigeon+PLURAL | V kommen=return | T immer=always | Vb zurück=return+PART .
      also: (S V T / T V S) Vb , L2 T2 S2 O2 V2 / L2 T2 S2 O2 V2 , T V S Vb / S V , L2 T2 S2 O2 V2 , T Vb
    no-matter-how.4:
      say: S ein=INDEFINITE Journalist=journalist | V muss=must | O jedes=every Gerücht=rumor | Vb prüfen=check , | L2 egal=no-matter@no-matter-with(egal_wie) | C2@opener-first(wie) wie=how plausibel=plausible | S2 es=it | V2 klingt=sound-verb .
      also: O V S Vb , L2 C2 S2 V2 / L2 C2 S2 V2 , S V O Vb / S V O , L2 C2 S2 V2 , Vb / O , L2 C2 S2 V2 , V S Vb
      not: plausibel es klingt > es klingt plausibel / plausibel klingt es @verb-last-in-subclause / plausibel er klingt @noun-gender(Gerücht,NEUTER)
    no-matter-how.5:
      say: C2@opener-first(so) so=so-degree>how entmutigend=daunting | S2 die=DEFINITE Aufgabe=task | X2 [ auch=also>no-matter@no-matter-with(so_…_auch) ] | V2 scheinen=seem mag=may:mögen , | S diese=this Frauen=woman+PLURAL | V werden=FUTURE | O sie=she>it | Vb zu_Ende_bringen=finish:zu_Ende_bringen .
      also:
        - diese Frauen werden die Aufgabe zu Ende bringen, so entmutigend sie auch scheinen mag.
        - diese Frauen werden die Aufgabe, so entmutigend sie auch scheinen mag, zu Ende bringen.
        - mag die Aufgabe auch entmutigend scheinen, diese Frauen werden sie zu Ende bringen.
    covering-every-case.1:
      say: S2 was_auch_immer=whatever@no-matter-with(was_auch_immer) | P2 bei=at:bei der=DEFINITE+DATIVE Arbeit=work-noun | V2 passiert=happen , | S du=you | V kannst=can | O dich=REFLEXIVE+confide | R mir=i+DATIVE | T jederzeit=always:jederzeit | Vb anvertrauen=confide .
      also:
        - S2 P2 V2 , (R V S O T / S V O T R) Vb / (S V O (R T) / R V S O T) Vb , S2 P2 V2
        - S2 P2 V2 , T V S O R Vb / T V S O R Vb , S2 P2 V2 / S V O R , S2 P2 V2 , T Vb
      not: bei der Arbeit passiert > bei die Arbeit passiert @preposition-takes-case(bei,DATIVE) / bei der Arbeit passieren / bei der Arbeit passierst @verb-agrees
    covering-every-case.2:
      say: S2 wer_auch_immer=whoever@no-matter-with(wer_auch_immer) | O2 diesen=this raffinierten=ingenious Mechanismus=mechanism | V2 entworfen=design-verb+PARTICIPLE hat=have>PERFECT , | V verstand=understand+PAST>know | O viel=much | Ob von=of>about Uhren=clock+PLURAL .
      clauses: 2=S
      also: S2 O2 V2 , V Ob O
    covering-every-case.3:
      say: S wir=we | V müssen=must | O die=DEFINITE Rechnung=invoice | Vb bezahlen=pay , | L2 ob=whether@whether-or-not-with(ob_…_oder_nicht) | E2 uns=we+DATIVE | S2 das=DEFINITE Ergebnis=result | V2 gefällt=like:gefallen | X2@negation-last oder=or nicht=not .
      also: (S V O / O V S) Vb , L2 (E2 S2) V2 X2 / L2 (E2 S2) V2 X2 , (S V O / O V S) Vb / S V , L2 (E2 S2) V2 X2 , O Vb
      not: ob > wenn @word-for-this-sense(ob,wenn) / entweder / dass @whether-or-not-with(ob_…_oder_nicht)
    covering-every-case.4:
      say: P2@opener-first(wohin) wohin=where-to>wherever | S2 Mia=mia | X2 auch=also>wherever@no-matter-with(wohin_…_auch) | V2 geht=go , | S sie=she | V nimmt=take:mitnehmen | O ein=INDEFINITE Skizzenbuch=sketchbook und=and ein_paar=a-few Bleistifte=pencil+PLURAL | Vb mit=take:mitnehmen+PART .
      also:
        - P2 S2 X2 V2 , V S O Vb
        - Mia nimmt ein Skizzenbuch und ein paar Bleistifte mit, wohin sie auch geht.
        - wohin sie auch geht, Mia nimmt ein Skizzenbuch und ein paar Bleistifte mit.
        - Mia nimmt, wohin sie auch geht, ein Skizzenbuch und ein paar Bleistifte mit.
        - wohin Mia auch geht, sie nimmt ein paar Bleistifte und ein Skizzenbuch mit.
        - Mia nimmt ein paar Bleistifte und ein Skizzenbuch mit, wohin sie auch geht.
      not: Mia auch geht > geht Mia auch / Mia geht auch @verb-last-in-subclause / Mia auch gehen @verb-agrees
    covering-every-case.5:
      say: O2@opener-first(welche) welche=which>whichever Reiseroute=itinerary | S2 Sie=you:Sie+POLITE | X2 auch=also>whichever@no-matter-with(welche_…_auch) | V2 wählen=choose , | S Sie=you:Sie+POLITE | V verbringen=spend-time | O zwei=two Nächte=night+PLURAL | P auf=on der=DEFINITE+DATIVE Halbinsel=peninsula .
      also:
        - (S V (O P) / O V S P / P V S O) , O2 S2 X2 V2 / O2 S2 X2 V2 , (S V P O / O V S P / P V S O)
        - S V , O2 S2 X2 V2 , O P
    story.1:
      say: S Omar=omar | V versprach=promise+PAST | R seiner=his+DATIVE Tochter=daughter , | P2 auf=on>at ihrer=her Party=party | O2 Gitarre=guitar | V2 zu=INFINITIVE spielen=play-music , | S3 was_auch_immer=whatever | V3 passieren=happen würde=CONDITIONAL .
      clauses: 2=O 3=under-2
    story.2:
      say: T an=at jenem=that:jener Tag=day | V konnte=can+PAST | S er=he | O seine=his Gitarre=guitar | X nicht=not | Vb finden=find , | M2@opener-first(sosehr) sosehr=so-degree+very>how+hard-adv | S2 er=he | X2 auch=also>no-matter | V2 suchte=search+PAST .
    story.3:
      say: L2 ob=whether | S2 du=you | O2 ein=INDEFINITE Instrument=instrument | V2 hast=have | X2@negation-last oder=or nicht=not , | S zehn=ten Kinder=child+PLURAL | V erwarten=expect | O ein=INDEFINITE Konzert=concert .
    story.4:
      say: S er=he | V verteilte=hand-out+PAST | O Töpfe=pot+PLURAL und=and Holzlöffel=wooden+spoon+PLURAL , | L2 und=and | S2 das=DEFINITE spontane=spontaneous Konzert=concert | V2 war=be+PAST | C2 ein=INDEFINITE phänomenaler=phenomenal Erfolg=success .
      clauses: 2=main
    story.5:
      say: S das=that:das | V ist=be | C das=DEFINITE Beste=good+SUPERLATIVE , | S2 was=RELATIVE | T2 jemals=ever | P2 aus=out deinen=your Töpfen=pot+PLURAL | V2 gekommen=come+PARTICIPLE ist=be>PERFECT .
      clauses: 2=in-C
  questions:
    - Was war Omars Problem? | Seine Gitarre war weg. | Er hatte sich die Hand verletzt. | Er hatte die Lieder vergessen.
    - Was machten die Kinder mit den Töpfen? | Sie machten Musik. | Sie kochten Suppe. | Sie bauten einen Turm.

hindsight:
  title: Im Rückblick
  patterns:
    another-present:
      name: Wie eine andere Vergangenheit das Heute verändern würde
      shape: wenn S … V hätte , wäre S jetzt C
      notes: mixed-condition unreal-past-with(hätte) unreal-result-with(wäre)
      forms:
        - damals → hätte getragen, wäre gekommen
        - jetzt → hätte, wäre, würde besitzen
    deducing-the-past:
      name: Erschließen, was geschehen ist
      shape:
        - S muss … Vb haben
        - S könnte … Vb sein
      notes: past-deduction-with(muss_…_haben) possibility-with(könnte) auxiliary-choice(ablaufen,sein)
      forms:
        - hat gegessen → muss gegessen haben
        - ist abgelaufen → kann nicht abgelaufen sein
  sentences:
    another-present.1:
      say: L2 wenn=if | S2 ich=i | T2 gestern_Abend=last-night | O2 mein=my Handy=phone:das_Handy | V2 aufgeladen=charge-battery+PARTICIPLE hätte=have+SUBJUNCTIVE>PERFECT@mixed-condition , | V hätten=have+SUBJUNCTIVE>CONDITIONAL | S wir=we | O uns=REFLEXIVE+lost | T jetzt=now | X nicht=not | Vb verirrt=lost .
      also:
        - L2 S2 O2 T2 V2 , V S O T X Vb / S V O T X Vb , L2 S2 (T2 O2) V2
        - hätte ich gestern Abend mein Handy aufgeladen, hätten wir uns jetzt nicht verirrt.
        - hätte ich mein Handy gestern Abend aufgeladen, hätten wir uns jetzt nicht verirrt.
        - T V S O X Vb , L2 S2 (T2 O2) V2
        - wir hätten uns jetzt nicht verirrt, hätte ich gestern Abend mein Handy aufgeladen.
    another-present.2:
      say: L2 wenn=if | S2 du=you | O2 bessere=good+COMPARATIVE Schuhe=shoe+PLURAL | V2 getragen=wear+PARTICIPLE hättest=have+SUBJUNCTIVE>PERFECT , | V hättest=have+SUBJUNCTIVE@mixed-condition | S du=you | T jetzt=now | O keine=none Blasen=blister+PLURAL .
      also:
        - (S V T / T V S) O , L2 S2 O2 V2
        - hättest du bessere Schuhe getragen, hättest du jetzt keine Blasen.
        - du hättest jetzt keine Blasen, hättest du bessere Schuhe getragen.
      not: getragen hättest > getragen hattest @subjunctive-for-unreal / getragen wärst @auxiliary-choice(tragen,haben) / tragen hättest @form-needed(PARTICIPLE)
    another-present.3:
      say: S er=he | V wäre=be+SUBJUNCTIVE@mixed-condition | T heute=today | C Tischler=carpenter , | L2 wenn=if | S2 er=he | O2 seine=his Lehre=apprenticeship | V2 beendet=finish+PARTICIPLE hätte=have+SUBJUNCTIVE>PERFECT .
      also:
        - (T V S C / C V S T) , L2 S2 O2 V2 / L2 S2 O2 V2 , V S T C
        - hätte er seine Lehre beendet, wäre er heute Tischler.
        - er wäre heute Tischler, hätte er seine Lehre beendet.
        - S V , L2 S2 O2 V2 , T C
      not: wäre > war / ist @mixed-condition / wären @verb-agrees
    another-present.4:
      say: L2 wenn=if | S2 sie=they | O2 ihr=their Erbe=inheritance | X2 nicht=not | V2 verschleudert=squander+PARTICIPLE hätten=have+SUBJUNCTIVE>PERFECT , | V würden=CONDITIONAL@mixed-condition | S sie=they | O den=DEFINITE+ACCUSATIVE Obstgarten=orchard | T noch=still | Vb besitzen=own-verb .
      also:
        - L2 S2 (O2 X2) V2 , V S (O T) Vb / (S V (O T) / O V S T) Vb , L2 S2 (O2 X2) V2
        - hätten sie ihr Erbe nicht verschleudert, würden sie den Obstgarten noch besitzen.
        - hätten sie ihr Erbe nicht verschleudert, würden sie noch den Obstgarten besitzen.
        - sie würden den Obstgarten noch besitzen, hätten sie ihr Erbe nicht verschleudert.
      not: würden > wurden / werden / wären @unreal-result-with(würden)
    another-present.5:
      say: V wäre=be+SUBJUNCTIVE@mixed-condition | S Sara=sara | T heute=today | C Ärztin=doctor:die_Ärztin , | L2 wenn=if | S2 ihre=her Eltern=parent | X2 nicht=not | O2 so=so-degree viel=much | V2 geopfert=sacrifice-verb+PARTICIPLE hätten=have+SUBJUNCTIVE>PERFECT ?
      also:
        - L2 S2 X2 O2 V2 , V S T C
        - wäre Sara heute Ärztin, hätten ihre Eltern nicht so viel geopfert?
    deducing-the-past.1:
      say: S jemand=someone | V muss=must-deduction@past-deduction-with(muss_…_haben) | O den=DEFINITE+ACCUSATIVE Kuchen=cake | Vb gegessen=eat+PARTICIPLE haben=have>PERFECT , | L2 [ denn=because:denn ] | P2 überall=everywhere | V2 liegen=lie>exist | S2 Krümel=crumb+PLURAL .
      clauses: 2=main
      also: (S V O / O V S) Vb , L2 (P2 V2 S2 / S2 V2 P2)
      not: gegessen haben > haben gegessen @main-verb-before-helper / gegessen hat @one-verb-changes / gegessen sein @auxiliary-choice(essen,haben)
    deducing-the-past.2:
      say: S dein=your Pass=passport | V kann=can@past-deduction-with(kann_nicht_…_sein) | X nicht=not | Vb abgelaufen=expire+PARTICIPLE sein=be>PERFECT , | L2 [ denn=because:denn ] | S2 du=you | V2 hast=have>PERFECT | O2 ihn=he>it | T2 erst=only:erst letztes=last-previous Jahr=year | V2b verlängert=renew+PARTICIPLE .
      clauses: 2=main
      also:
        - S V X Vb , L2 T2 V2 S2 O2 V2b
        - dein Pass kann nicht abgelaufen sein, denn du hast ihn letztes Jahr erst verlängert.
      not: abgelaufen sein > abgelaufen haben @auxiliary-choice(ablaufen,sein) / abgelaufen ist @one-verb-changes / ablaufen sein @form-needed(PARTICIPLE)
    deducing-the-past.3:
      say: S ich=i | V könnte=may+SUBJUNCTIVE@past-deduction-with(könnte_…_haben) | O die=DEFINITE Quittung=receipt | Vb verlegt=misplace+PARTICIPLE haben=have>PERFECT , | L2 als=while:als | S2 ich=i | O2 das=DEFINITE Büro=office | V2 aufräumte=tidy-verb+PAST .
      also: O V S Vb , L2 S2 O2 V2 / L2 S2 O2 V2 , V S O Vb / S V , L2 S2 O2 V2 , O Vb / S V O , L2 S2 O2 V2 , Vb
    deducing-the-past.4:
      say: S die=DEFINITE Heizkörper=radiator+PLURAL | V sind=be | C kalt=cold , | L2 also=so:also | V2 muss=must-deduction@past-deduction-with(muss_…_sein) | S2 die=DEFINITE Heizung=heating | T2 in=in>during der=DEFINITE+DATIVE Nacht=night | V2b ausgefallen=stop:ausfallen+PARTICIPLE sein=be>PERFECT .
      clauses: 2=main
      also: S V C , (L2 V2 T2 S2 / S2 V2 (L2 T2) / T2 V2 (L2 S2)) V2b
    deducing-the-past.5:
      say: S die=DEFINITE Bergsteiger=mountaineer+PLURAL | V könnten=may+SUBJUNCTIVE@past-deduction-with(könnten_…_sein) | M wegen=because-of des=DEFINITE+GENITIVE schwierigen=difficult Geländes=terrain | Vb umgekehrt=turn-back+PARTICIPLE sein=be>PERFECT .
      also: M V S Vb / S V Vb M
      not: umgekehrt sein > umgekehrt haben @auxiliary-choice(umkehren,sein) / umgekehrt sind @one-verb-changes / sein umgekehrt @main-verb-before-helper
    story.1:
      say: S Mia=mia | V fand=find+PAST | P vor=in-front der=DEFINITE Tür=door ihres=her+GENITIVE Ateliers=studio | O einen=INDEFINITE Strauß=bouquet Veilchen=violet+PLURAL , | L2 aber=but | X2 es=it+PLACEHOLDER | V2 war=be+PAST>exist | S2 kein=none Zettel=note | P2 dabei=with+it .
      clauses: 2=main
    story.2:
      say: S ein=INDEFINITE schüchterner=timid Verehrer=admirer | V muss=must-deduction | O sie=they | R für=for dich=you | Vb zurückgelassen=leave-behind+PARTICIPLE haben=have>PERFECT | L2 und=and | V2@verb-last weggelaufen=run-away+PARTICIPLE sein=be>PERFECT .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition wäre=be+SUBJUNCTIVE>if+PERFECT | S2 ich=i | T2 pünktlich=on-time | P2 zur=to+DEFINITE Arbeit=work-noun | V2b gekommen=come+PARTICIPLE , | V wüsste=know+SUBJUNCTIVE | S ich=i , | C3 wer=who | S3 es=it | V3 ist=be .
      clauses: 3=O
    story.4:
      say: S sie=they | V rätselten=speculate+PAST | T den=DEFINITE ganzen=whole>all Tag=day , | L2 bis=until | S2 Omar=omar | V2 hereinstürmte=rush-in+PAST | L3 und=and | O3 sein=his Geschenk=gift für=for Sara=sara | V3@verb-last-after(bis) suchte=look-for+PAST .
      clauses: 3=beside-2
    story.5:
      say: S ich=i | V muss=must-deduction | O die=DEFINITE Blumen=flower+PLURAL | P hier=here | Vb liegen_gelassen=leave-behind:liegen_lassen+PARTICIPLE haben=have>PERFECT , | L2 als=while:als | S2 ich=i | R2 mir=i+DATIVE>my | O2 den=DEFINITE Schnürsenkel=shoelace | V2 gebunden=tie+PARTICIPLE habe=have>PERFECT !
  questions:
    - Für wen waren die Blumen eigentlich? | Für Sara. | Für Mia. | Für Nina.
    - Warum hatte Omar die Blumen wohl abgelegt? | Um sich den Schnürsenkel zu binden. | Um ans Telefon zu gehen. | Um seine Schlüssel zu suchen.

saying-it-briefly:
  title: Kurz gesagt
  patterns:
    act-after-act:
      name: Eine Handlung knapp an die nächste knüpfen
      shape:
        - nachdem S … V hatte , V S
        - nach T V S …
      notes: after-with(nachdem) earlier-past-with(hatte) action-as-noun-with(-ung)
      forms:
        - nachdem wir renoviert hatten → nach der Renovierung
        - da ich dort aufgewachsen bin → dort aufgewachsen
    accompanying-circumstance:
      name: Ergänzen, was gleichzeitig geschieht
      shape:
        - S V mit M …
        - S V … und V dabei …
      notes: accompanying-with(mit) accompanying-with(dabei) accompanying-with(-end)
      forms:
        - murren → murrend
        - er hält das Ticket in der Hand → das Ticket in der Hand
  sentences:
    act-after-act.1:
      say: L2 nachdem=after:nachdem@after-with(nachdem) | S2 Frau_Novak=ms-novak | O2 jede=every Seite=page des=DEFINITE+GENITIVE Vertrags=contract | V2 genau_geprüft=scrutinize+PARTICIPLE hatte=have>PAST_PERFECT , | V unterschrieb=sign+PAST | S sie=she | O ihn=he>it | T endlich=finally .
      also:
        - nachdem sie jede Seite des Vertrags genau geprüft hatte, unterschrieb Frau Novak ihn endlich.
        - nachdem sie jede Seite des Vertrags genau geprüft hatte, unterschrieb ihn Frau Novak endlich.
        - Frau Novak unterschrieb ihn endlich, nachdem sie jede Seite des Vertrags genau geprüft hatte.
      not: hatte > war @auxiliary-choice(prüfen,haben) / habend / hätte @earlier-past-with(hatte)
    act-after-act.2:
      say: P2@place-before-verb in=in Kanada=canada | V2@converb-before-main aufgewachsen=grow-up+PARTICIPLE@shared-subject , | V bin=be | S ich=i | M an=at>to lange=long , kalte=cold Winter=winter+PLURAL | C gewöhnt=accustomed .
      also:
        - P2 V2 , V S C M / S V , P2 V2 , M C
        - in Kanada aufgewachsen, bin ich an kalte, lange Winter gewöhnt.
        - V2 P2 , V S (M C) / S V , (P2 V2) , (M C)
    act-after-act.3:
      say: T nach=after@after-with(nach) der=DEFINITE+DATIVE Renovierung=renovate+VERBAL_NOUN der=DEFINITE+GENITIVE Küche=kitchen | V hatten=have+PAST | S wir=we | O kein=none Geld=money | M für=for neue=new Möbel=furniture | C übrig=remain:übrig_sein .
      also: (T V S / S V T) (O (M C) / M O C) / M V S T O C / S V O (M C) T
      not: nach > nachdem @word-for-this-sense(nach,nachdem) / danach @word-for-this-sense(nach,danach) / nachher @word-for-this-sense(nach,nachher)
    act-after-act.4:
      say: L2 nachdem=after:nachdem@after-with(nachdem) | S2 sie=they | O2 genug=enough Proben=specimen+PLURAL | V2 gesammelt=collect+PARTICIPLE hatten=have>PAST_PERFECT , | V kehrten=return:zurückkehren+PAST | S die=DEFINITE Forscherinnen=researcher:die_Forscherin+PLURAL | P ins=into+DEFINITE Labor=laboratory | Vb zurück=return:zurückkehren+PART .
      also: S V P Vb , L2 S2 O2 V2 / S V , L2 S2 O2 V2 , P Vb / L2 S O2 V2 , V S2 P Vb
      not: gesammelt hatten > hatten gesammelt @verb-last-after(nachdem) / gesammelt waren @auxiliary-choice(sammeln,haben) / sammeln hatten @form-needed(PARTICIPLE)
    act-after-act.5:
      say: L2 seit=since@since-with(seit) | S2 Tom=tom | T2 einmal=once | V2 betrogen=cheat-swindle+PARTICIPLE wurde=PASSIVE+PAST , | V ist=be | S er=he | M bei=at:bei ungewöhnlich=unusually billigen=cheap Angeboten=offer-noun+PLURAL | C misstrauisch=wary .
      also: L2 S2 T2 V2 , V S C M / S2 V (M C) , L2 S T2 V2 / L2 S T2 V2 , V S2 (M C) / M V S2 C , L2 S T2 V2
    accompanying-circumstance.1:
      say: S Leo=leo | V lief=run+PAST | P den=DEFINITE+ACCUSATIVE Bahnsteig=platform entlang=along , | M@long-phrase-last sein=his Ticket=ticket fest=fixed>clutch in=in@accompanying-with(fest_in_der_Hand) der=DEFINITE+DATIVE Hand=hand .
      also: M , V S P / S V , M , P
    accompanying-circumstance.2:
      say: M mit=with@accompanying-with(mit) vor=because-of:vor Kälte=cold-noun tauben=numb Fingern=finger+PLURAL+DATIVE | V warteten=wait+PAST | S wir=we | O auf=on>for den=DEFINITE+ACCUSATIVE letzten=last Bus=bus .
      also: S V M O / S V O , M / O V S M
      not: tauben Fingern > taube Finger @preposition-takes-case(mit,DATIVE) / taub Fingern @adjective-agrees / Fingern tauben @adjective-before-noun
    accompanying-circumstance.3:
      say: S die=DEFINITE beiden=both>two betagten=elderly Freunde=friend+PLURAL | V saßen=sit+PAST | P im=in+DEFINITE Garten=garden | L2 und=and | V2 schwelgten=reminisce+PAST | M2 [ dabei=while:dabei@accompanying-with(dabei) ] | O2 in=in Jugenderinnerungen=youth+memory-recollection+PLURAL .
      clauses: 2=main
      also: P V S L2 V2 M2 O2
      not: schwelgten > schwelgend / schwelgte @verb-agrees / geschwelgt @form-needed(PAST)
    accompanying-circumstance.4:
      say: M mit=with@accompanying-with(mit) hupenden=honk+PARTICIPLE Autos=car+PLURAL vor=in-front>outside-of dem=DEFINITE+DATIVE Fenster=window | V kann=can | S ich=i | O mich=REFLEXIVE+concentrate | X nicht=not | Ob auf=on meine=my Arbeit=work-noun | Vb konzentrieren=concentrate .
      also: S V O M X Ob Vb / S V O X Ob Vb , M / Ob V S O M X Vb / M V S O Ob X Vb
      not: hupenden > hupend @adjective-agrees / hupende @preposition-takes-case(mit,DATIVE) / hupen @form-needed(PARTICIPLE)
    accompanying-circumstance.5:
      say: O2 über=about die=DEFINITE lange=long Verspätung=delay | V2@converb-before-main murrend=grumble+PARTICIPLE@accompanying-with(-end) , | V verließen=leave+PAST | S die=DEFINITE Fahrgäste=passenger:der_Fahrgast+PLURAL | O den=DEFINITE+ACCUSATIVE stickigen=stuffy Zug=train .
      also: V2 O2 , V S O / S V O , (O2 V2) / S V , (O2 V2) , O
      not: murrend > murren / gemurrt @accompanying-with(-end) / murrende @word-never-changes(murrend)
    story.1:
      say: L2 nachdem=after:nachdem | S2 Tom=tom | O2 das=DEFINITE Restaurant=restaurant | T2 für=for die=DEFINITE Nacht=night | V2 geschlossen=closed hatte=have>PAST_PERFECT , | V hörte=hear+PAST | S er=he | P zwischen=between>among den=DEFINITE Kartons=box+PLURAL | O etwas=something | Vb rascheln=rustle .
    story.2:
      say: M mit=with klopfendem=pound-beat+PARTICIPLE Herzen=heart und=and einer=INDEFINITE Bratpfanne=frying-pan in=in der=DEFINITE Hand=hand | V schlich=creep+PAST | S er=he | P in_Richtung=toward des=DEFINITE+GENITIVE Geräuschs=noise .
    story.3:
      say: M statt=instead-of eines=INDEFINITE+GENITIVE Diebes=thief | V fand=find+PAST | S er=he | O ein=INDEFINITE streunendes=stray Kätzchen=kitten , | S2 das=RELATIVE | O2 an=at>on einem=INDEFINITE Stück=piece Brot=bread | V2 nagte=gnaw+PAST .
      clauses: 2=in-O
    story.4:
      say: L2 nachdem=after:nachdem | S2 der=DEFINITE kleine=small Gast=guest | O2 Toms=tom+GENITIVE besten=good+SUPERLATIVE Fisch=fish | V2 gefressen=eat:fressen+PARTICIPLE hatte=have>PAST_PERFECT , | V schlief=fall-asleep+PAST | S er=he | P in=in dessen=his:dessen Mütze=hat | Vb ein=fall-asleep+PART .
    story.5:
      say: S der=DEFINITE winzige=tiny Feinschmecker=gourmet | V speist=dine | T jetzt=now | Tb jeden=every Abend=evening | P dort=there | L2 und=and | V2 hat=have>PERFECT | T2 noch=yet nie=never | O2 eine=INDEFINITE Rechnung=bill | V2b bezahlt=pay+PARTICIPLE .
      clauses: 2=main
  questions:
    - Wer machte das Geräusch? | Ein Kätzchen. | Ein Dieb. | Ein Igel.
    - Wo schlief der Gast ein? | In Toms Mütze. | In einem Karton. | In der Bratpfanne.

reports:
  title: Berichte
  patterns:
    naming-an-action:
      name: Eine Handlung als Nomen ausdrücken
      shape: die …-ung der … V O
      notes: action-as-noun-with(-ung) owner-case(GENITIVE) owner-after-thing
      forms:
        - die Brücke restaurieren → die Restaurierung der Brücke
        - das Theater abreißen → der Abriss des Theaters
    formal-links:
      name: Gedanken förmlich verknüpfen
      shape:
        - angesichts M V S …
        - gemäß M V S …
      notes: formal-link-with(angesichts) preposition-takes-case(aufgrund,GENITIVE) preposition-takes-case(gemäß,DATIVE)
      forms:
        - angesichts, aufgrund, bezüglich, hinsichtlich + des Schadens
        - gemäß + den Regeln
  sentences:
    naming-an-action.1:
      say: S die=DEFINITE Restaurierung=restoration@action-as-noun-with(-ung) der=DEFINITE+GENITIVE alten=old Brücke=bridge | V wird=FUTURE | T mindestens=at-least zwei=two Jahre=year+PLURAL | Vb dauern=take-time .
      also: T V S Vb
      not: der alten > die alte @owner-case(GENITIVE) / des alten @noun-gender(Brücke,FEMININE) / der alter @adjective-ending-after(der)
    naming-an-action.2:
      say: S der=DEFINITE Abriss=demolition des=DEFINITE+GENITIVE@owner-case(GENITIVE) Theaters=theater | V löste=provoke+PAST | P bei=at:bei den=DEFINITE+DATIVE Anwohnern=resident:der_Anwohner+PLURAL | O eine=INDEFINITE Welle=wave von=of Beschwerden=complaint+PLURAL | Vb aus=provoke+PART .
      also: (S V O P / P V S O / O V S P) Vb
      not: des Theaters > des Theater / das Theater / dem Theater @owner-case(GENITIVE)
    naming-an-action.3:
      say: S [ die=DEFINITE ] regelmäßige=regular Überprüfung=inspection@action-as-noun-with(-ung) der=DEFINITE+GENITIVE Ausrüstung=equipment | V verringert=reduce | O die=DEFINITE Wahrscheinlichkeit=likelihood eines=INDEFINITE+GENITIVE Unfalls=accident | M erheblich=substantially .
      also: S V M O
    naming-an-action.4:
      say: S unsere=our Zusammenarbeit=collaboration mit=with der=DEFINITE+DATIVE Universität=university | V führte=lead-to+PAST | O zur=to+DEFINITE Entdeckung=discovery@action-as-noun-with(-ung) einer=INDEFINITE+GENITIVE neuen=new Art=species .
      also: O V S
      not: zur Entdeckung einer > zum Entdeckung einer @noun-gender(Entdeckung,FEMININE) / zur entdecken einer @action-as-noun-with(-ung) / zur Entdeckung eine @owner-case(GENITIVE)
    naming-an-action.5:
      say: M durch=by die=DEFINITE Unterbrechung=suspension@action-as-noun-with(-ung) der=DEFINITE+GENITIVE Fährverbindung=ferry+service-transport | V sind=be>leave-in-state | S mehrere=several Dörfer=village+PLURAL | C völlig=completely abgeschnitten=isolated .
      also: S V (M C)
    formal-links.1:
      say: M angesichts=in-view-of@formal-link-with(angesichts) der=DEFINITE+GENITIVE baulichen=structural Schäden=damage+PLURAL | V bleibt=remain | S die=DEFINITE Bibliothek=library | T auf_unbestimmte_Zeit=indefinitely | C geschlossen=closed .
      also:
        - S V M T C / S V T C , M
        - S V T M C
      not: der baulichen > die baulichen / den baulichen @preposition-takes-case(angesichts,GENITIVE) / der bauliche @adjective-ending-after(der)
    formal-links.2:
      say: S ich=i | V schreibe=write | R [ Ihnen=you:Sie+DATIVE ] | M bezüglich=with-regard-to@formal-link-with(bezüglich) der=DEFINITE+GENITIVE Rechnung=invoice , | O2 die=RELATIVE | S2 Sie=you:Sie+POLITE | T2 letzte=last-previous Woche=week | V2 geschickt=send+PARTICIPLE haben=have>PERFECT .
      clauses: 2=in-M
      also: M , O2 S2 T2 V2 , V S R
    formal-links.3:
      say: M aufgrund=owing-to@preposition-takes-case(aufgrund,GENITIVE) einer=INDEFINITE+GENITIVE technischen=technical Störung=malfunction | V mussten=must+PAST | S wir=we | O Ihren=your:Ihr+POLITE Termin=appointment | Vb verschieben=postpone .
      also: (S V (M O) / O V S M) Vb
      not: einer technischen > eine technische @preposition-takes-case(aufgrund,GENITIVE) / eines technischen @noun-gender(Störung,FEMININE) / einer technischer @adjective-ending-after(einer)
    formal-links.4:
      say: M gemäß=in-accordance-with@preposition-takes-case(gemäß,DATIVE) den=DEFINITE+DATIVE neuen=new Regeln=rule+PLURAL | V müssen=must | S alle=all Bewerber=applicant+PLURAL | O dieselben=same:derselbe Kriterien=criterion+PLURAL | Vb erfüllen=meet-satisfy .
      also:
        - S V (M O) Vb
        - den neuen Regeln gemäß müssen alle Bewerber dieselben Kriterien erfüllen.
    formal-links.5:
      say: M hinsichtlich=in-terms-of@formal-link-with(hinsichtlich) der=DEFINITE+GENITIVE Kosten=cost-noun | V ist=be | S der=DEFINITE Unterschied=difference zwischen=between den=DEFINITE+DATIVE beiden=both>two Optionen=option+PLURAL | C unerheblich=negligible .
      also: S V (M C) / S M V C / C V S M
      not: der Kosten > die Kosten / den Kosten @preposition-takes-case(hinsichtlich,GENITIVE) / zu der Kosten @word-not-needed(zu)
    story.1:
      say: S Ninas=nina+GENITIVE Bericht=report | V zeigte=show+PAST , | L2 dass=that-clause | S2 die=DEFINITE Beseitigung=removal wilder=wild Vegetation=vegetation | M2 für=for die=DEFINITE Bienen=bee+PLURAL der=DEFINITE+GENITIVE Stadt=town | C2 schädlich=detrimental | V2 war=be+PAST .
      clauses: 2=O
    story.2:
      say: M angesichts=in-view-of dieser=this+GENITIVE Ergebnisse=result+PLURAL | V empfehle=recommend | S ich=i , | O2 eine=INDEFINITE Wiese=meadow | V2 anzulegen=create:anlegen+INFINITIVE , | P3 auf=on der=RELATIVE>where-link+where | S3 Wildblumen=wildflower+PLURAL | V3 gedeihen=flourish können=can .
      clauses: 2=O 3=in-O2
    story.3:
      say: M aufgrund=owing-to finanzieller=financial Zwänge=constraint+PLURAL | V konnte=can+PAST | S die=DEFINITE Stadt=town | X@particle-before-focus(nur) nur=only | O einen=INDEFINITE Preis=prize für=for den=DEFINITE Garten=garden mit=with den=DEFINITE meisten=most Bienen=bee+PLURAL | Vb ausschreiben=offer:ausschreiben .
    story.4:
      say: T nach=after einer=INDEFINITE systematischen=methodical Begutachtung=inspection:die_Begutachtung von=of vierzig=forty Gärten=garden+PLURAL | V teilten=announce+PAST | S die=DEFINITE Preisrichter=judge-contest+PLURAL | O ihre=their Entscheidung=decision | Vb mit=announce+PART .
    story.5:
      say: S der=DEFINITE Gewinner=winner | V war=be+PAST | C Omar=omar , | S2 der=RELATIVE | T2 seit=since April=april | X2 einfach=simply | V2 vergessen=forget+PARTICIPLE hatte=have>PAST_PERFECT , | O3 seinen=his Rasen=grass:der_Rasen | V3 zu=INFINITIVE mähen=cut:mähen .
      clauses: 2=in-C 3=O2
  questions:
    - Warum legte die Stadt keine Wiese an? | Ihr fehlte das Geld. | Ihr fehlte die Fläche. | Sie zweifelte an dem Bericht.
    - Warum hat Omar gewonnen? | Er hatte seinen Rasen nicht gemäht. | Er hatte Rosen gepflanzt. | Er hatte Bienen gekauft.

careful-claims:
  title: Vorsichtige Aussagen
  patterns:
    tendencies-and-appearances:
      name: Neigungen und Eindrücke beschreiben
      shape:
        - S neigt dazu , … zu V
        - S scheint … zu Vb
      notes: tendency-with(neigen) verb-takes-preposition(neigen,zu) seeming-with(scheinen)
    partial-denial:
      name: Nur einen Teil verneinen
      shape:
        - S V nicht unbedingt C
        - nicht alles V C
      notes: partial-denial-with(nicht_unbedingt) negation-before-denied
      forms:
        - nicht immer, nicht ganz, nicht alle
  sentences:
    tendencies-and-appearances.1:
      say: S Menschen=people:die_Menschen mit=with sitzender=sedentary Tätigkeit=job:die_Tätigkeit | V neigen=tend@tendency-with(neigen) | O zu=to Rückenschmerzen=back-body+pain und=and Müdigkeit=fatigue .
      also:
        - O V S
        - Menschen mit sitzender Tätigkeit neigen zu Müdigkeit und Rückenschmerzen.
      not: zu > an / für / auf @verb-takes-preposition(neigen,zu)
    tendencies-and-appearances.2:
      say: S das=DEFINITE neue=new Medikament=medicine | V scheint=seem@seeming-with(scheinen) | O Schmerzen=pain+PLURAL | Vb zu=INFINITIVE lindern=alleviate , | L2 ohne=without | O2 ernste=serious Nebenwirkungen=side-effect+PLURAL | V2 zu=INFINITIVE verursachen=cause .
      also: L2 O2 V2 , V S O Vb / S V , L2 O2 V2 , O Vb
      not: zu lindern > lindern @word-needed(zu) / lindert @one-verb-changes / zu gelindert @verb-form-after(zu,INFINITIVE)
    tendencies-and-appearances.3:
      say: S ich=i | V neige=tend@tendency-with(dazu_neigen) | O dazu=to+it>tend , | O2 meiner=my+DATIVE Intuition=intuition | V2 zu=INFINITIVE vertrauen=trust , | L3 wenn=when-link | S3 ich=i | M3 schnell=quickly | V3 entscheiden=decide muss=must .
      clauses: 2=Ob
      also: L3 S3 M3 V3 , V S O , O2 V2 / S V , L3 S3 M3 V3 , O , O2 V2 / S V O , L3 S3 M3 V3 , O2 V2
      not: dazu > darauf / dafür / daran @verb-takes-preposition(neigen,zu)
    tendencies-and-appearances.4:
      say: S dieses=this Gemälde=painting | V scheint=seem@seeming-with(scheinen) | O eine=INDEFINITE Bauernfamilie=peasant+family | Vb darzustellen=portray+INFINITIVE , | S2 die=RELATIVE | P2 von=from den=DEFINITE+DATIVE Feldern=field+PLURAL | V2 zurückkommt=return .
      clauses: 2=in-O
      also: S V O , S2 P2 V2 , Vb / O , S2 P2 V2 , V S Vb
    tendencies-and-appearances.5:
      say: S Schüler=student:der_Schüler+PLURAL | V neigen=tend>likely@tendency-with(neigen) | M eher=more:eher | O zum=to+DEFINITE Tagträumen=daydream:tagträumen+VERBAL_NOUN , | L2 wenn=when-link | S2 der=DEFINITE Unterricht=lesson | C2 lang=long und=and eintönig=monotonous | V2 ist=be .
      also:
        - L2 S2 C2 V2 , V S M O / O V S M , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , M O
        - Schüler neigen eher zum Tagträumen, wenn der Unterricht eintönig und lang ist.
        - wenn der Unterricht eintönig und lang ist, neigen Schüler eher zum Tagträumen.
        - ist der Unterricht lang und eintönig, neigen Schüler eher zum Tagträumen.
    partial-denial.1:
      say: S teure=expensive Materialien=material+PLURAL | V sind=be | X nicht=not unbedingt=necessarily@partial-denial-with(nicht_unbedingt) | C haltbarer=durable+COMPARATIVE | M als=than billige=cheap .
      also: X V S C M
      not: nicht unbedingt > unbedingt nicht @word-before-word(nicht,unbedingt) / kein unbedingt @negation-with(nicht) / nicht nötig @word-for-this-sense(unbedingt,nötig)
    partial-denial.2:
      say: S es=it+PLACEHOLDER | V ist=be | X nicht=not@partial-denial-with(es_ist_nicht_so) | C so=thus , | L2 dass=that-clause | S2 ich=i | C2 zynisch=cynical | V2 wäre=be+SUBJUNCTIVE ; | S3 ich=i | V3 brauche=need | X3 einfach=simply | O3 glaubwürdige=credible Beweise=evidence .
      clauses: 3=main
      also:
        - S3 V3 X3 O3 ; S V X C , L2 S2 C2 V2
        - nicht dass ich zynisch wäre; ich brauche einfach glaubwürdige Beweise.
    partial-denial.3:
      say: X nicht=not@partial-denial-with(nicht_alles) | S alles=everything , | O2 was=RELATIVE | S2 eine=INDEFINITE Firma=company | M2 legal=legally | V2 tun=do:tun kann=can , | V ist=be | Xb [ auch=also ] | C ethisch_vertretbar=ethical:ethisch_vertretbar .
      clauses: 2=in-S
      not: nicht alles > kein alles @negation-with(nicht) / nichts alles @partial-denial-with(nicht_alles) / nicht alle @word-for-this-sense(alles,alle)
      also:
        - X S V Xb C , O2 S2 M2 V2
        - C V X S , O2 S2 M2 V2
    partial-denial.4:
      say: S wir=we | V sind=be | X nicht=not | C ganz=entirely@partial-denial-with(nicht_ganz) überzeugt=convinced , | L2 dass=that-clause | S2 die=DEFINITE Vorteile=advantage+PLURAL | O2 die=DEFINITE Nachteile=drawback+PLURAL | V2 überwiegen=outweigh .
      clauses: 2=O
      also:
        - C V S X , L2 S2 O2 V2
        - X C V S , L2 S2 O2 V2
    partial-denial.5:
      say: S die=DEFINITE sachkundigsten=knowledgeable+SUPERLATIVE Experten=expert+PLURAL | V sind=be | X nicht=not@partial-denial-with(nicht_immer) | T immer=always | C die=DEFINITE besten=good+SUPERLATIVE Lehrer=teacher+PLURAL .
      also: X T V S C / C V X T S / C V S X T
      not: sind nicht immer > sind keine immer / sind nichts immer @partial-denial-with(nicht_immer) / nicht immer sind @verb-second
    story.1:
      say: M mit=with bangem=apprehensive Gefühl=feel:das_Gefühl | V bat=ask-request+PAST | S Leo=leo | O Sara=sara | Ob um=for:um ihre=her ehrliche=candid Meinung=opinion zum=to+DEFINITE ersten=first Kapitel=chapter seines=his+GENITIVE Romans=novel .
    story.2:
      say: S es=it+PLACEHOLDER | V ist=be | X nicht=not | C so=thus , | L2 dass=that-clause | S2 das=DEFINITE Kapitel=chapter | C2 schlecht=bad | V2 wäre=be+SUBJUNCTIVE , | L3 aber=but | S3 deine=your Heldin=heroine | V3 neigt=tend | O3 dazu=to+it>tend , | C4 furchtbar=terribly sarkastisch=sarcastic | V4 zu=INFINITIVE sein=be .
      clauses: 3=main 4=O3b
    story.3:
      say: S das=that:das | V ist=be | X nicht=not unbedingt=necessarily | C ein=INDEFINITE Makel=flaw , | L2 denn=because:denn | S2 sie=she | V2 rettet=save | X2 auch=also | T2 jeden=every Tag=day | O2 Leben=life+PLURAL .
      clauses: 2=main
    story.4:
      say: S Sara=sara | V las=read+PAST | Vb weiter=continue:weiterlesen+PART | L2 und=and | V2 entdeckte=discover+PAST , | L3 dass=that-clause | S3 die=DEFINITE Heldin=heroine | O3 einen=INDEFINITE vergesslichen=forgetful Ehemann=husband mit=with Gitarre=guitar | V3 hatte=have+PAST .
      clauses: 2=main 3=O2
    story.5:
      say: M bei_näherer_Betrachtung=on-reflection | V scheint=seem | S sie=she | C eine=INDEFINITE sehr=very scharfsinnige=perceptive Frau=woman mit=with unendlicher=immense Geduld=patience | Vb zu=INFINITIVE sein=be .
  questions:
    - Was kritisiert Sara zunächst? | Den Sarkasmus der Heldin. | Die schleppende Handlung. | Die langen Beschreibungen.
    - Warum ändert Sara ihre Meinung? | Sie erkennt sich selbst wieder. | Leo schreibt das Kapitel um. | Omar lobt das Buch.

negotiating:
  title: Verhandeln
  patterns:
    setting-terms:
      name: Bedingungen für eine Abmachung stellen
      shape:
        - S V … unter der Bedingung , dass S … V
        - S V … , vorausgesetzt , dass S … V
      notes: provided-with(unter_der_Bedingung) provided-with(vorausgesetzt) verb-last-after(dass)
    taking-precautions:
      name: Für alle Fälle vorsorgen
      shape:
        - S V … , falls S … V
        - S V … , sonst V S …
      notes: in-case-with(falls) otherwise-with(sonst) linker-takes-first-place(sonst)
  sentences:
    setting-terms.1:
      say: S wir=we | V unterschreiben=sign | O den=DEFINITE+ACCUSATIVE Vertrag=contract | L2 unter_der_Bedingung=on-condition-that@provided-with(unter_der_Bedingung) , dass=that-clause | S2 Sie=you:Sie+POLITE | O2 die=DEFINITE Wasserleitungen=plumbing | V2 reparieren=repair .
      also: L2 S2 O2 V2 , V S O / O V S L2 S2 O2 V2 / S V L2 S2 O2 V2 , O
      not: dass Sie die Wasserleitungen reparieren > dass Sie reparieren die Wasserleitungen @verb-last-after(dass) / ob Sie die Wasserleitungen reparieren @fixed-pair(unter_der_Bedingung,dass) / das Sie die Wasserleitungen reparieren @word-for-this-sense(dass,das)
    setting-terms.2:
      say: S ich=i | V tausche=swap | O die=DEFINITE Schicht=shift | M mit=with dir=you+DATIVE , | L2 sofern=provided-that:sofern@provided-with(sofern) | S2 du=you | T2 vorher=beforehand | R2 der=DEFINITE+DATIVE Chefin=boss:die_Chefin>manager | V2 Bescheid_sagst=tell:Bescheid_sagen .
      also: S V (O M) , L2 S2 (T2 R2) V2 / L2 S2 (T2 R2) V2 , V S (O M)
    setting-terms.3:
      say: S Besucher=visitor+PLURAL | V dürfen=may-allowed | O das=DEFINITE Labor=laboratory | M unter_der_Bedingung=on-condition-that@provided-with(unter_der_Bedingung) | Vb betreten=enter , | L2 dass=that-clause | S2 sie=they | O2 die=DEFINITE Sicherheitsregeln=safety+rule+PLURAL | V2 einhalten=comply .
      also: (S V O Vb , M / S V M O Vb / O V S M Vb) , L2 S2 O2 V2 / M , L2 S2 O2 V2 , V S O Vb / S V O M , L2 S2 O2 V2 , Vb
      not: die Sicherheitsregeln einhalten > einhalten die Sicherheitsregeln @verb-last-after(dass) / die Sicherheitsregeln einzuhalten / die Sicherheitsregeln einhält @verb-agrees
    setting-terms.4:
      say: S sie=she | V vermachte=bequeath+PAST | O ihr=her Haus=house | R der=DEFINITE+DATIVE Stadt=town | L2 unter_der_Bedingung=on-condition-that@provided-with(unter_der_Bedingung) , dass=that-clause | S2 es=it | C2 eine=INDEFINITE Bibliothek=library | V2 wird=become .
      also: (S V R O / O V S R / R V S O) L2 S2 C2 V2 / L2 S2 C2 V2 , V S (O R)
    setting-terms.5:
      say: S die=DEFINITE Bank=bank | V finanziert=finance-verb | O das=DEFINITE Projekt=project , | L2 vorausgesetzt=provided-that@provided-with(vorausgesetzt) , dass=that-clause | S2 ein=INDEFINITE erfahrener=experienced Ingenieur=engineer | O2 es=it | V2 beaufsichtigt=oversee .
      also:
        - (S V O / O V S) , L2 (S2 O2) V2 / L2 (S2 O2) V2 , V S O
        - die Bank finanziert das Projekt, vorausgesetzt, ein erfahrener Ingenieur beaufsichtigt es.
        - vorausgesetzt, ein erfahrener Ingenieur beaufsichtigt es, finanziert die Bank das Projekt.
      not: vorausgesetzt > voraussetzen / voraussetzt / Voraussetzung @fixed-expression(vorausgesetzt)
    taking-precautions.1:
      say: V behalten=keep+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | O ein=INDEFINITE Exemplar=copy der=DEFINITE+GENITIVE Vereinbarung=agreement , | L2 falls=in-case@in-case-with(falls) | S2 der=DEFINITE Auftragnehmer=contractor | O2 seine=his Meinung=opinion>change-mind | V2 ändert=change>change-mind .
      also: L2 S2 O2 V2 , V S O / V S , L2 S2 O2 V2 , O
      not: seine Meinung ändert > ändert seine Meinung @verb-last-after(falls) / seine Meinung ändern / seine Meinung zu ändern @verb-agrees
    taking-precautions.2:
      say: S wir=we | V müssen=must | O die=DEFINITE Buchung=booking | T heute=today | Vb bestätigen=confirm , | L2 sonst=otherwise@otherwise-with(sonst) | V2 verlieren=lose>forfeit | S2 wir=we | O2 unsere=our Anzahlung=deposit .
      clauses: 2=main
      also:
        - (S V (O T) / T V S O / O V S T) Vb , (L2 V2 S2 / S2 V2 L2) O2
        - wir müssen unsere Buchung heute bestätigen, sonst verlieren wir die Anzahlung.
      not: sonst verlieren wir > sonst wir verlieren @linker-takes-first-place(sonst) / anders verlieren wir @word-for-this-sense(sonst,anders) / sondern verlieren wir @word-for-this-sense(sonst,sondern)
    taking-precautions.3:
      say: S ich=i | V habe=have>PERFECT | O ein_paar=a-few Muster=sample+PLURAL | Vb mitgebracht=bring:mitbringen+PARTICIPLE , | L2 falls=in-case@in-case-with(falls) | S2 die=DEFINITE Kunden=client+PLURAL | O2 [ die=DEFINITE ] Farben=color+PLURAL | V2 vergleichen=compare wollen=want .
      also: L2 S2 O2 V2 , V S O Vb / O V S Vb , L2 S2 O2 V2 / S V , L2 S2 O2 V2 , O Vb
    taking-precautions.4:
      say: P auf=on>at diesem=this Markt=market | V musst=must | S du=you | Vb feilschen=haggle , | L2 sonst=otherwise@otherwise-with(sonst) | V2 bezahlst=pay | S2 du=you | O2 doppelt=twice:doppelt so=so-degree>as viel=much .
      clauses: 2=main
      also: (P V S / S V P) Vb , (L2 V2 S2 / S2 V2 L2) O2
      not: sonst bezahlst du > sonst du bezahlst @linker-takes-first-place(sonst) / falls bezahlst du @otherwise-with(sonst) / sonst bezahlt du @verb-agrees
    taking-precautions.5:
      say: X bitte=please | V formulieren=formulate+IMPERATIVE | S@subject-after-verb Sie=you-plural:Sie+POLITE | O Ihre=your:Ihr+POLITE Anforderungen=requirement+PLURAL | M klar=clearly:klar , | L2 sonst=otherwise@otherwise-with(sonst) | V2 gibt=exist | S2 es=it>exist+PLACEHOLDER | T2 von_Beginn_an=from+outset | O2 Missverständnisse=misunderstanding+PLURAL .
      clauses: 2=main
      also: (X V S O / V S (X O)) M , (L2 V2 S2 / S2 V2 L2) (T2 O2)
    story.1:
      say: S Mia=mia | V wollte=want+PAST | O Herrn_Silvas=mr-silva+GENITIVE leere=empty Werkstatt=workshop | Vb mieten=rent-verb , | V2 fürchtete=fear-verb+PAST | L2 aber=but , | S3 der=DEFINITE Preis=price | V3 könnte=may | C3 unerschwinglich=prohibitive | V3b sein=be .
      clauses: 2=main 3=O2
    story.2:
      say: S sie=she | V bereitete=prepare+PAST | O eine=INDEFINITE ausgefeilte=elaborate:ausgefeilt Rede=speech | Vb vor=prepare+PART , | L2 für_den_Fall=in-case:für_den_Fall , dass=that-clause | S2 sie=she | M2 mit=with ihm=he+DATIVE | V2 feilschen=haggle müsste=must+SUBJUNCTIVE .
    story.3:
      say: S Sie=you:Sie+POLITE | V dürfen=may-allowed | O sie=she>it | M kostenlos=for-free | Vb benutzen=use , | L2 unter_der_Bedingung=on-condition-that , dass=that-clause | S2 Sie=you:Sie+POLITE | T2 sonntags=on+sunday | M2 mit=with mir=i+DATIVE | O2 Tee=tea | V2 trinken=drink .
    story.4:
      say: S Sie=you:Sie+POLITE | V müssen=must | O mich=i+ACCUSATIVE | Ob den=DEFINITE Kuchen=cake | Vb mitbringen=bring:mitbringen lassen=let , | L2 sonst=otherwise | V2 kann=can | S2 ich=i | O2 Ihr=your:Ihr+POLITE Angebot=offer-noun | X2 nicht=not | V2b annehmen=accept .
      clauses: 2=main
    story.5:
      say: S ihr=their Sonntagstee=sunday+tea | V wurde=become+PAST | C der=DEFINITE einzige=only-adj Termin=appointment , | P2 zu=to>for dem=RELATIVE | S2 Mia=mia | T2 nie=never | T2b zu_spät=late | V2 kam=come+PAST>be .
      clauses: 2=in-C
  questions:
    - Was möchte Herr Silva als Gegenleistung? | Gesellschaft am Sonntag. | Hilfe im Garten. | Eine geringe Miete.
    - Worauf besteht Mia? | Den Kuchen mitzubringen. | Die Wände zu streichen. | Einen Vertrag zu unterschreiben.

drama:
  title: Dramatik
  patterns:
    instant-succession:
      name: Ein Ereignis direkt nach dem anderen
      shape:
        - kaum hatte S … Vb , da V S …
        - S hatte kaum … Vb , als S … V
      notes: as-soon-as-with(kaum) earlier-past-with(hatte) subject-after-verb-second
    not-until-then:
      name: Betonen, wie spät etwas geschieht
      shape:
        - erst als S … V , V S …
        - S V erst , wenn S … V
      notes: only-after-with(erst) word-for-this-sense(erst,nur) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T kaum=no-sooner@as-soon-as-with(kaum) | V waren=be>PAST_PERFECT | S wir=we | P ins=into+DEFINITE Kanu=canoe | Vb gestiegen=climb:steigen+PARTICIPLE , | L2 da=then:da | V2 begann=begin+PAST | S2 es=it | V2b zu=INFINITIVE sinken=sink-verb .
      clauses: 2=main
      also:
        - S V T P Vb , L2 V2 S2 V2b
        - kaum waren wir ins Kanu gestiegen, begann es zu sinken.
      not: waren wir > wir waren @subject-after-verb-second / hatten wir @auxiliary-choice(steigen,sein) / wären wir @earlier-past-with(waren)
    instant-succession.2:
      say: T kaum=no-sooner@as-soon-as-with(kaum) | V hatte=have>PAST_PERFECT | S der=DEFINITE Sturm=storm | O die=DEFINITE Stadt=town | Vb erreicht=reach+PARTICIPLE , | L2 da=then:da | V2 begannen=begin+PAST | S2 die=DEFINITE Lichter=light-lamp+PLURAL | V2b zu=INFINITIVE flackern=flicker .
      clauses: 2=main
      also:
        - S V (T O) Vb , L2 V2 S2 V2b
        - kaum hatte der Sturm die Stadt erreicht, begannen die Lichter zu flackern.
    instant-succession.3:
      say: T kaum=hardly@as-soon-as-with(kaum) | V hatte=have>PAST_PERFECT | S ich=i | O das=DEFINITE Tor=gate | Vb geöffnet=open+PARTICIPLE , | L2 als=when-link:als | O2 mich=i+ACCUSATIVE | S2 eine=INDEFINITE rabiate=ferocious Gans=goose | V2 angriff=attack+PAST .
      also: (T V S O / S V (T O)) Vb , L2 (O2 S2) V2
      not: hatte ich > ich hatte @subject-after-verb-second / war ich @auxiliary-choice(öffnen,haben) / hätte ich @earlier-past-with(hatte)
    instant-succession.4:
      say: T kaum=no-sooner@as-soon-as-with(kaum) | V hatten=have>PAST_PERFECT | S sie=they | O die=DEFINITE Aktien=share-stock+PLURAL | Vb gekauft=buy+PARTICIPLE , | L2 da=then:da | V2 stürzte=plummet+PAST | S2 der=DEFINITE Kurs=price:der_Kurs | V2b ab=plummet+PART .
      clauses: 2=main
      also:
        - S V (T O) Vb , L2 V2 S2 V2b
        - kaum hatten sie die Aktien gekauft, stürzte der Kurs ab.
      not: stürzte der Kurs ab > der Kurs stürzte ab @linker-takes-first-place(da) / abstürzte der Kurs @split-verb(abstürzen) / stürzte ab der Kurs @second-verb-last
    instant-succession.5:
      say: S Tom=tom | V hatte=have>PAST_PERFECT | O den=DEFINITE+ACCUSATIVE Fisch=fish | T kaum=barely@as-soon-as-with(kaum) | P auf=on den=DEFINITE+ACCUSATIVE Tisch=table | Vb gelegt=put+PARTICIPLE , | L2 als=when-link:als | O2 sich=REFLEXIVE+pounce | S2 die=DEFINITE Katze=cat | P2 darauf=on+it | V2 stürzte=pounce+PAST .
      also: (T V S O / S V (T O)) P Vb , L2 (O2 S2) P2 V2
    not-until-then.1:
      say: L2 erst=only:erst@only-after-with(erst) nachdem=after:nachdem | S2 ich=i | V2 bezahlt=pay+PARTICIPLE hatte=have>PAST_PERFECT , | V merkte=realize+PAST | S ich=i , | C3 wie=how naiv=naive | S3 ich=i | V3 gewesen=be+PARTICIPLE war=be>PAST_PERFECT .
      clauses: 3=O
      also:
        - ich merkte erst, nachdem ich bezahlt hatte, wie naiv ich gewesen war.
        - wie naiv ich gewesen war, merkte ich erst, nachdem ich bezahlt hatte.
        - ich merkte erst, wie naiv ich gewesen war, nachdem ich bezahlt hatte.
        - nachdem ich bezahlt hatte, merkte ich erst, wie naiv ich gewesen war.
      not: erst nachdem > zuerst nachdem @word-for-this-sense(erst,zuerst) / erst nach @word-for-this-sense(nachdem,nach) / erste nachdem @only-after-with(erst)
    not-until-then.2:
      say: X@particle-first(erst) erst=only:erst>not+until@only-after-with(erst) | L2 als=when-link:als | O2 sich=REFLEXIVE+clear-disperse | S2 der=DEFINITE Nebel=fog | V2 lichtete=clear-disperse+PAST , | V sahen=see+PAST | S wir=we | O die=DEFINITE Silhouette=silhouette der=DEFINITE+GENITIVE Burg=castle .
      also:
        - X L2 S2 O2 V2 , V S O / (S V O / O V S) X , L2 (O2 S2) V2
        - S V X , L2 (O2 S2) V2 , O
      not: erst als > nicht bis @only-after-with(erst) / erst wann @word-for-this-sense(als,wann) / zuerst als @word-for-this-sense(erst,zuerst)
    not-until-then.3:
      say: T erst=only:erst@only-after-with(erst) nach=after langen=long Ermittlungen=investigation+PLURAL | V gab=admit+PAST | S der=DEFINITE Direktor=director | Vb zu=admit+PART , | O2 Schmiergeld=bribe | V2 angenommen=accept+PARTICIPLE>take zu=INFINITIVE haben=have>PERFECT .
      clauses: 2=O
      also: S V T Vb , O2 V2 / O2 V2 , V S T Vb
    not-until-then.4:
      say: S diese=this Samen=seed+PLURAL | V keimen=sprout | X erst=only:erst>not+until@only-after-with(erst) , | L2 wenn=when-link | S2 der=DEFINITE Boden=soil | C2 warm=warm genug=enough | V2 ist=be .
      also: X L2 S2 C2 V2 , V S
      not: erst , wenn > erst , bis @fixed-pair(erst,wenn) / erst , als @word-for-this-sense(wenn,als) / erst , wann @word-for-this-sense(wenn,wann)
    not-until-then.5:
      say: X@particle-first(erst) erst=only:erst@only-after-with(erst) | L2 wenn=when-link | S2 ihr=you-plural | O2 den=DEFINITE+ACCUSATIVE Gipfel=summit | V2 erreicht=reach , | V seht=see | S ihr=you-plural | O das=DEFINITE ganze=whole Panorama=panorama .
      also: (S V (O X) / O V S X) , L2 S2 O2 V2 / S V X , L2 S2 O2 V2 , O
    story.1:
      say: T kaum=no-sooner | V hatte=have>PAST_PERFECT | S Leo=leo | O die=DEFINITE Brücke=bridge | Vb erreicht=reach+PARTICIPLE , | L2 da=then:da | V2 sah=see+PAST | S2 er=he | P2 im=in+DEFINITE Fluss=river | O2 eine=INDEFINITE kleine=small Hand=hand .
      clauses: 2=main
    story.2:
      say: M instinktiv=instinctively | V stürzte=plunge+PAST | S er=he | O sich=REFLEXIVE+plunge | P ins=into+DEFINITE eisige=icy Wasser=water | L2 und=and | V2 kämpfte=fight+PAST | M2 verbissen=fiercely | O2 gegen=against die=DEFINITE Strömung=current-water .
      clauses: 2=main
    story.3:
      say: L2 erst=only:erst nachdem=after:nachdem | S2 er=he | V2 zurückgeschwommen=back+swim+PARTICIPLE war=be>PAST_PERFECT , | V bemerkte=notice+PAST | S er=he , | L3 dass=that-clause | S3 er=he | O3 eine=INDEFINITE große=large Puppe=doll | V3 gerettet=rescue+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 3=O
    story.4:
      say: S die=DEFINITE Situation=situation | V wirkte=seem:wirken+PAST | C lächerlich=ludicrous , | L2 bis=until | S2 Saras=sara+GENITIVE kleine=small Tochter=daughter | M2 unter=under>in Tränen=tear+PLURAL | P2 zu=to>toward ihm=he+DATIVE | V2 gelaufen=run+PARTICIPLE kam=come+PAST .
    story.5:
      say: S sie=she | V hat=have>PERFECT | O diese=this>that Puppe=doll | T den=DEFINITE ganzen=whole>all Tag=day | Vb gesucht=search+PARTICIPLE , | L2 also=so:also | V2 bist=be | S2 du=you | T2 jetzt=now | C2 ihr=her Held=hero .
      clauses: 2=main
  questions:
    - Was zog Leo aus dem Fluss? | Eine Puppe. | Ein Kind. | Einen Hund.
    - Wer freute sich am meisten über die Rettung? | Saras Tochter. | Toms jüngere Schwester. | Mias Chefin.

likeness:
  title: Ähnlichkeiten
  patterns:
    imagined-likeness:
      name: Mit etwas Gedachtem vergleichen
      shape:
        - S V … , als ob S … wäre
        - S V … , als wäre S …
      notes: as-if-with(als_ob) subjunctive-for-unreal verb-before-subject-after(als)
      forms:
        - als ob sie es gewusst hätte → als hätte sie es gewusst
    drawing-a-parallel:
      name: Eine Parallele ziehen
      shape: so wie S … V , V S …
      notes: just-as-with(so_wie) verb-last-after(so_wie) verb-first-after-clause
  sentences:
    imagined-likeness.1:
      say: S er=he | V redet=talk | M mit=with seinen=his Kollegen=colleague+PLURAL , | L2 als=as-if@as-if-with(als_ob) ob=as-if+PART | S2 sie=they | C2 seine=his Untergebenen=subordinate+PLURAL | V2 wären=be+SUBJUNCTIVE .
      also:
        - M V S , L2 S2 C2 V2 / L2 S2 C2 V2 , V S M
        - er redet mit seinen Kollegen, als wären sie seine Untergebenen.
        - mit seinen Kollegen redet er, als wären sie seine Untergebenen.
      not: seine Untergebenen wären > wären seine Untergebenen @verb-last-after(als_ob) / seine Untergebenen waren @subjunctive-for-unreal / seine Untergebenen wäre @verb-agrees
    imagined-likeness.2:
      say: S sie=she | V lächelte=smile+PAST | M selbstgefällig=smugly , | L2 als=as-if:als@as-if-with(als) | V2@verb-before-subject-after(als) hätte=have+SUBJUNCTIVE>PERFECT | S2 sie=she | O2 die=DEFINITE Antwort=answer-noun | T2 von_Anfang_an=from+beginning | V2b gewusst=know+PARTICIPLE .
      also: (S V M / M V S) , L2 V2 S2 (O2 T2) V2b / L2 V2 S2 (O2 T2) V2b , V S M
      not: hätte sie > sie hätte @verb-before-subject-after(als) / hatte sie @subjunctive-for-unreal / wäre sie @auxiliary-choice(wissen,haben)
    imagined-likeness.3:
      say: M warum=why | V siehst=look:ansehen | S du=you | O mich=i+ACCUSATIVE | Vb an=look:ansehen+PART , | L2 als=as-if:als@as-if-with(als) | V2@verb-before-subject-after(als) hätte=have+SUBJUNCTIVE>PERFECT | S2 ich=i | O2 etwas=something Taktloses=insensitive | V2b gesagt=say+PARTICIPLE ?
    imagined-likeness.4:
      say: S die=DEFINITE alte=old Waschmaschine=washing-machine | V rumpelt=rumble , | L2 als=as-if:als@as-if-with(als) | V2@verb-before-subject-after(als) würde=CONDITIONAL | S2 ein=INDEFINITE Zug=train | P2 durch=through die=DEFINITE Küche=kitchen | V2b fahren=go:fahren>pass .
      also: S V , L2 V2 P2 S2 V2b / L2 V2 S2 P2 V2b , V S
    imagined-likeness.5:
      say: S wir=we | V verbrauchen=use:verbrauchen | O Wasser=water , | L2 als=as-if:als@as-if-with(als) | V2@verb-before-subject-after(als) wären=be+SUBJUNCTIVE | S2 die=DEFINITE Ressourcen=resource+PLURAL unseres=our+GENITIVE Planeten=planet | C2 unbegrenzt=limitless .
      also: O V S , L2 V2 S2 C2 / L2 V2 S2 C2 , V S O
      not: als wären > als waren @subjunctive-for-unreal / wie wären @as-if-with(als) / als wäre @verb-agrees
    drawing-a-parallel.1:
      say: L2 so_wie=just-as@just-as-with(so_wie) | S2 ein=INDEFINITE Läufer=runner | O2 Ausdauer=stamina | V2 braucht=need , | V braucht=need | S ein=INDEFINITE Schriftsteller=writer | O Geduld=patience .
      also: S V O , L2 S2 O2 V2
      not: braucht ein Schriftsteller > ein Schriftsteller braucht @verb-first-after-clause / brauchen ein Schriftsteller @verb-agrees / braucht einen Schriftsteller @subject-case(NOMINATIVE)
    drawing-a-parallel.2:
      say: L2 so_wie=just-as@just-as-with(so_wie) | S2 ein=INDEFINITE Lied=song | O2 Erinnerungen=memory-recollection+PLURAL | V2 wachrufen=evoke kann=can , | V kann=can | O das=that:das@stand-in-word(das) | S auch=also ein=INDEFINITE vertrauter=familiar Geruch=smell-noun .
      also:
        - L2 S2 O2 V2 , V S O
        - auch ein vertrauter Geruch kann Erinnerungen wachrufen, so wie ein Lied das kann.
        - so wie ein Lied Erinnerungen wachrufen kann, kann ein vertrauter Geruch das auch.
        - so wie ein Lied Erinnerungen wachrufen kann, kann das ein vertrauter Geruch auch.
        - so wie ein Lied kann auch ein vertrauter Geruch Erinnerungen wachrufen.
    drawing-a-parallel.3:
      say: L2 so_wie=just-as@just-as-with(so_wie) | S2 Parasiten=parasite+PLURAL | O2 einen=INDEFINITE+ACCUSATIVE Baum=tree | V2 schwächen=weaken , | V schwächt=weaken | S Unehrlichkeit=deceit | O eine=INDEFINITE Freundschaft=friendship .
      also: S V O , L2 S2 O2 V2
      not: einen Baum schwächen > schwächen einen Baum @verb-last-after(so_wie) / ein Baum schwächen @object-case(ACCUSATIVE) / einen Baum schwächt @verb-agrees
    drawing-a-parallel.4:
      say: L2 so_wie=just-as@just-as-with(so_wie) | S2 ich=i | O2 von=from meiner=my+DATIVE Vorgängerin=predecessor:die_Vorgängerin | V2 gelernt=learn+PARTICIPLE habe=have>PERFECT , | V werden=FUTURE | S Sie=you:Sie+POLITE | O von=from mir=i+DATIVE | Vb lernen=learn .
      also: S V O Vb , L2 S2 O2 V2
    drawing-a-parallel.5:
      say: S Kinder=child+PLURAL | V sind=be>rely | M auf=on den=DEFINITE+ACCUSATIVE Zuspruch=reassurance ihrer=their+GENITIVE Eltern=parent | C angewiesen=rely , | L2 so_wie=just-as@just-as-with(so_wie) | S2 Pflanzen=plant+PLURAL | M2@repeat-left-out auf=on Licht=light .
      also: L2 S2 M2 , V S M C / S V C M , L2 S2 M2
      not: so_wie > so_als / als_ob / so_dass @just-as-with(so_wie)
    story.1:
      say: S Toms=tom+GENITIVE neue=new Auszubildende=apprentice:die_Auszubildende | V starrte=stare+PAST | P auf=on>at ihre=her angebrannte=burn:anbrennen+PARTICIPLE Soße=sauce , | L2 als=as-if:als | V2@verb-before-subject-after(als) wäre=be+SUBJUNCTIVE>PERFECT | S2 die=DEFINITE Welt=world | V2b untergegangen=end-verb:untergehen+PARTICIPLE .
    story.2:
      say: L2 so_wie=just-as | S2 ein=INDEFINITE Kind=child | M2 durch=by Hinfallen=fall:hinfallen+VERBAL_NOUN | V2 laufen=walk:laufen lernt=learn , | V lernt=learn | S ein=INDEFINITE Koch=cook-noun | M durch=through Fehler=mistake+PLURAL .
    story.3:
      say: S er=he | V holte=take-out+PAST | O eine=INDEFINITE völlig=completely schwarze=black Bratpfanne=frying-pan | Vb hervor=take-out+PART | L2 und=and | V2 hielt=hold+PAST | O2 sie=she>it , | L3 als=as-if:als | V3@verb-before-subject-after(als) wäre=be+SUBJUNCTIVE | S3 sie=she>it | C3 ein=INDEFINITE kostbarer=precious Edelstein=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first die_hier=this | V habe=have>PERFECT | S ich=i | T an=at meinem=my ersten=first Tag=day als=as:als Koch=cook-noun | Vb anbrennen_lassen=burn:anbrennen_lassen , | L2 und=and | S2 die=DEFINITE Feuerwehr=firefighter:die_Feuerwehr | V2 musste=must+PAST | T2 zweimal=twice | V2b kommen=come .
      clauses: 2=main
    story.5:
      say: S sie=she | V lachte=laugh+PAST | L2 und=and | V2 begann=begin+PAST | M2 von_vorn=again:von_vorn , | L3 und=and | T3 jetzt=now | V3 hängen=hang | S3 zwei=two schwarze=black Bratpfannen=frying-pan+PLURAL | P3 über=over dem=DEFINITE Herd=stove .
      clauses: 2=main 3=main
  questions:
    - Warum war die Auszubildende verzweifelt? | Ihr war eine Soße angebrannt. | Sie hatte einen Teller zerbrochen. | Tom hatte sie angeschrien.
    - Wer hatte die alte Pfanne ruiniert? | Tom. | Omar. | Nina.

degrees:
  title: Abstufungen
  patterns:
    even-less-likely:
      name: Etwas noch Unwahrscheinlicheres ausschließen
      shape: S V kaum … , geschweige denn …
      notes: let-alone-with(geschweige_denn) repeat-left-out
    correcting-an-impression:
      name: Einen falschen Eindruck zurechtrücken
      shape:
        - S V keineswegs C , sondern …
        - S V weniger C als C
      notes: far-from-with(keineswegs) word-for-this-sense(sondern,aber) not-so-much-with(weniger_…_als)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kann=can | X kaum=barely | O ein=INDEFINITE Ei=egg | Vb kochen=boil , | L2 geschweige_denn=let-alone@let-alone-with(geschweige_denn) | O2 ein=INDEFINITE aufwendiges=elaborate Abendessen=dinner | V2@verb-after-object zubereiten=prepare:zubereiten .
      clauses: 2=main
      also: S V X O V2 , L2 O2 Vb
      not: zubereiten > zuzubereiten / zubereitet / zubereitend @plain-verb-with(können)
    even-less-likely.2:
      say: S ich=i | V habe=have | O keine=none Zeit=time , | O2 die=DEFINITE Inhaltsangabe=synopsis | V2 zu=INFINITIVE lesen=read , | L3 geschweige_denn=let-alone@let-alone-with(geschweige_denn) | O3@repeat-left-out das=DEFINITE ganze=whole Drehbuch=screenplay .
      clauses: 3=beside-2
      also: S V O , O2 , L3 O3 V2
      not: geschweige_denn > geschweige_dann / geschwiegen_denn / lass_allein @fixed-expression(geschweige_denn)
    even-less-likely.3:
      say: S wir=we | V können=can | R uns=REFLEXIVE+afford | O keine=none Wohnung=apartment am_Stadtrand=suburban | Vb leisten=afford , | L2 geschweige_denn=let-alone@let-alone-with(geschweige_denn) | O2@repeat-left-out ein=INDEFINITE Haus=house am=at+DEFINITE Wasser=water>waterfront .
      clauses: 2=main
      also: S V R O , L2 O2 Vb
    even-less-likely.4:
      say: S selbst=even:selbst ein=INDEFINITE Profi=professional-noun | V könnte=can+SUBJUNCTIVE | X nicht=not | M mit=with solcher=such Präzision=precision | Vb arbeiten=work , | L2 geschweige_denn=let-alone@let-alone-with(geschweige_denn) | S2@repeat-left-out ein=INDEFINITE Amateur=amateur .
      clauses: 2=main
      also: (M V S X / S V M X) Vb , L2 S2
      not: ein Amateur > einen Amateur / einem Amateur @subject-case(NOMINATIVE) / kein Amateur @single-negative(geschweige_denn)
    even-less-likely.5:
      say: S er=he | V hat=have>PERFECT | T nie=never | O Reue=remorse | Vb gezeigt=show+PARTICIPLE , | L2 geschweige_denn=let-alone@let-alone-with(geschweige_denn) | O2 sich=REFLEXIVE+apologize | M2 für=for sein=his unverzeihliches=inexcusable Verhalten=behavior | V2@verb-after-object entschuldigt=apologize+PARTICIPLE .
      clauses: 2=main
      also: (T V S O / O V S T) Vb , L2 O2 M2 V2
    correcting-an-impression.1:
      say: S die=DEFINITE Dorfbewohner=villager+PLURAL | V waren=be+PAST | X keineswegs=far-from@far-from-with(keineswegs) | C feindselig=hostile , | L2 sondern=but-rather | V2 luden=invite+PAST | O2 uns=we+ACCUSATIVE | P2 zum=to+DEFINITE Essen=meal:das_Essen | V2b ein=invite+PART .
      clauses: 2=main
      also: (X V S C / C V S X) , L2 V2 O2 P2 V2b
      not: sondern luden > sonst luden @word-for-this-sense(sondern,sonst) / sondern ladeten @stem-changes(einladen) / sondern lud @verb-agrees
    correcting-an-impression.2:
      say: S der=DEFINITE Wert=value dieses=this+GENITIVE Rings=ring | V ist=be | C weniger=less@not-so-much-with(weniger_…_als) finanziell=financial | M als=than [ vielmehr=but-rather:vielmehr ] ideell=sentimental:ideell .
      also: C M V S
      not: weniger finanziell als > wenig finanziell als @form-needed(COMPARATIVE) / weniger finanziell wie / weniger finanziell dann @fixed-pair(weniger,als)
    correcting-an-impression.3:
      say: S diese=this bürokratischen=bureaucratic Verfahren=procedure+PLURAL | V sparen=save-economize | X keineswegs=far-from@far-from-with(keineswegs) | O Zeit=time , | L2 sondern=but-rather | V2 erschweren=complicate | O2 unsere=our Arbeit=work-noun | M2 enorm=enormously .
      clauses: 2=main
      also: (S V X O / X V S O / O V S X) , L2 V2 (O2 M2)
      not: keineswegs Zeit , sondern > keineswegs keine Zeit , sondern @single-negative(keineswegs) / keineswegs Zeit , sonst @word-for-this-sense(sondern,sonst) / keineswegs Zeit , außer @word-for-this-sense(sondern,außer)
    correcting-an-impression.4:
      say: S ihr=her Erfolg=success | V beruht=depend:beruhen_auf>come | O weniger=less@not-so-much-with(weniger_…_als) auf=on Glück=luck | M als=than auf=on gewissenhafter=conscientious Arbeit=work-noun .
      also: O M V S / O V S M
      not: als > wie / dann / dass @fixed-pair(weniger,als)
    correcting-an-impression.5:
      say: S Ihr=your:Ihr+POLITE Buch=book | V ist=be | X keineswegs=far-from@far-from-with(keineswegs) | C oberflächlich=superficial , | L2 sondern=but-rather | V2 wirft=raise-question | O2 tiefgründige=profound Fragen=question+PLURAL über=about Ungerechtigkeit=injustice | V2b auf=raise-question+PART .
      clauses: 2=main
      also: (X V S C / C V S X) , L2 V2 O2 V2b
    story.1:
      say: T vor=before ihrem=her ersten=first öffentlichen=public Vortrag=lecture | V konnte=can+PAST | S Nina=nina | O sich=REFLEXIVE+relax | X nicht=not | Vb entspannen=relax , | L2 geschweige_denn=let-alone | V2@repeat-left-out schlafen=sleep .
      clauses: 2=main
    story.2:
      say: S ich=i | V habe=have>be | M weniger=less vor=before>of dem=DEFINITE Sprechen=speak+VERBAL_NOUN | O Angst=fear>afraid | Mb als=than vor=before>of den=DEFINITE Fragen=question+PLURAL dieses=this+GENITIVE exzentrischen=eccentric Professors=professor .
    story.3:
      say: M zu=to ihrem=her Entsetzen=dismay | V runzelte=frown+PAST | S der=DEFINITE Professor=professor | T während=during des=DEFINITE+GENITIVE ganzen=whole>throughout Vortrags=lecture | O die_Stirn=frown+PART | L2 und=and | V2 hob=raise:heben+PAST | T2 dann=then | O2 die=DEFINITE Hand=hand .
      clauses: 2=main
    story.4:
      say: S er=he | V kritisierte=criticize+PAST | O ihre=her Forschung=research | X keineswegs=far-from , | L2 sondern=but-rather | V2 nannte=call-name+PAST | O2 sie=she>it | C2 aufschlussreich=insightful | L3 und=and | V3 bot=offer+PAST | O3 eine=INDEFINITE Zusammenarbeit=collaboration>collaborate | V3b an=offer+PART .
      clauses: 2=main 3=main
    story.5:
      say: O@emphasis-first die_Stirn=frown+PART | V hatte=have>PAST_PERFECT | S er=he | X nur=only | Vb gerunzelt=frown+PARTICIPLE , | L2 weil=because | S2 er=he | O2 seine=his Brille=glasses | P2 im=in+DEFINITE Zug=train | V2 vergessen=forget+PARTICIPLE>leave-behind hatte=have>PAST_PERFECT .
  questions:
    - Was bot der Professor an? | Mit Nina zusammenzuarbeiten. | Ihren Vortrag zu veröffentlichen. | Ihre Fehler zu korrigieren.
    - Warum hatte der Professor die Stirn gerunzelt? | Er hatte seine Brille nicht dabei. | Er konnte schlecht hören. | Er hatte Kopfschmerzen.
