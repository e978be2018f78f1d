imagining:
  title: Immaginare
  patterns:
    unreal-condition:
      name: Immaginare una situazione diversa
      shape:
        - se S V+sse , S V+rebbe
        - S V+rebbe se S V+sse
      notes: unreal-condition-with(se) subjunctive-for-unreal unreal-result-with(-rebbe)
      forms:
        - avere → se avessi, se avesse
        - essere → se fossi, se fossero
        - imparare → imparerei, imparerebbe
    making-wishes:
      name: Esprimere un desiderio
      shape:
        - vorrei Vb O
        - vorrei che S V+sse
      notes: wish-with(vorrei) verb-form-after(vorrei_che,SUBJUNCTIVE)
      forms:
        - ho → vorrei avere
        - è → vorrei che fosse
  sentences:
    unreal-condition.1:
      say: L2 se=if@unreal-condition-with(se) | V2 avessi=have+i+SUBJUNCTIVE+PAST@subjunctive-for-unreal | O2 più=more tempo=time , | V imparerei=learn+i+CONDITIONAL@unreal-result-with(imparerei) | O un'~=INDEFINITE altra=other lingua=language .
      also: V O L2 V2 O2
      not: avessi > avrei / ho @form-needed(SUBJUNCTIVE) / abbia @past-form-for-unreal
    unreal-condition.2:
      say: O che_cosa=what | V faresti=do+you+CONDITIONAL@unreal-result-with(faresti) | L2 se=if | V2 fossi=be+you+SUBJUNCTIVE+PAST@subjunctive-for-unreal | C2 [ un=INDEFINITE ] milionario=millionaire ?
      also: L2 V2 C2 , O V
      not: fossi > saresti / sarai @form-needed(SUBJUNCTIVE) / sia @past-form-for-unreal
    unreal-condition.3:
      say: L2 se=if | S2 i=DEFINITE nostri=our stipendi=salary | V2 fossero=be+SUBJUNCTIVE+PAST@subjunctive-for-unreal | C2 più=more alti=high , | V compreremmo=buy+we+CONDITIONAL@unreal-result-with(compreremmo) | O un=INDEFINITE appartamento=apartment più=more grande=big .
      also: V O L2 S2 V2 C2
      not: compreremmo > comprassimo / compreremo / compriamo @form-needed(CONDITIONAL)
    unreal-condition.4:
      say: S i=DEFINITE ciclisti=cyclist | V si=REFLEXIVE sentirebbero=feel+CONDITIONAL@unreal-result-with(sentirebbero) | C più=more sicuri=safe | L2 se=if | S2 questo=this tunnel=tunnel | V2 avesse=have+SUBJUNCTIVE+PAST | O2 una/un'~=INDEFINITE migliore=good:migliore+COMPARATIVE illuminazione=lighting .
      also:
        - L2 S2 V2 O2 , S V C
        - i ciclisti si sentirebbero più sicuri se questo tunnel avesse una illuminazione migliore.
        - se questo tunnel avesse una illuminazione migliore, i ciclisti si sentirebbero più sicuri.
        - i ciclisti si sentirebbero più sicuri se questo tunnel avesse un'illuminazione migliore.
        - se questo tunnel avesse un'illuminazione migliore, i ciclisti si sentirebbero più sicuri.
        - S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 se=if | S2 le=DEFINITE api=bee | V2 scomparissero=disappear+SUBJUNCTIVE+PAST@subjunctive-for-unreal , | S molte=many specie=species di=of piante=plant | X non=not | V sopravvivrebbero=survive+CONDITIONAL .
      also:
        - S X V L2 (S2 V2) / L2 V2 S2 , S X V
        - S , L2 (S2 V2) , X V
      not: scomparissero > scomparirebbero / scomparire @form-needed(SUBJUNCTIVE) / scomparisse @verb-agrees
    making-wishes.1:
      say: V vorrei=want+i+CONDITIONAL>wish+i@wish-with(vorrei) | Vb avere=have | O più=more energia=energy | T la=DEFINITE>in mattina=morning .
      also:
        - T V Vb O
        - V (Vb T) O
        - (T V-O) ~Vb
      not: avere > avessi / ho @verb-form-after(vorrei,INFINITIVE) / ad avere @word-not-needed(ad)
    making-wishes.2:
      say: V@verb-before-clause vorrei=want+i+CONDITIONAL>wish+i@wish-with(vorrei_che) | L2 [ che=that-clause ] | S2 la=DEFINITE [ mia=my ] coinquilina=roommate:la_coinquilina | X2 non=not | V2 russasse=snore+SUBJUNCTIVE+PAST@subjunctive-for-unreal | M2 così=so-degree forte=loudly .
      clauses: 2=O
      not: russasse > russa / russerebbe / russare @verb-form-after(vorrei_che,SUBJUNCTIVE)
    making-wishes.3:
      say: S Sara=sara | V vorrebbe=want+CONDITIONAL>wish@wish-with(vorrebbe_che) | L2 [ che=that-clause ] | S2 il=DEFINITE suo=her orario=schedule | P2 in=in ospedale=hospital | V2 fosse=be+SUBJUNCTIVE+PAST | C2 più=more flessibile=flexible .
      clauses: 2=O
      also: S V L2 (P2 S2 V2 C2 / S2 V2 C2 P2)
      not: fosse > è / sarebbe / sarà @verb-form-after(vorrebbe_che,SUBJUNCTIVE)
    making-wishes.4:
      say: V@verb-before-clause vorremmo=want+we+CONDITIONAL>wish+we@wish-with(vorremmo_che) | L2 [ che=that-clause ] | S2 [ tu=you ] | V2 potessi=can+SUBJUNCTIVE+PAST | V2b vedere=see | O2 questo=this arcobaleno=rainbow | M2 con=with noi=we .
      clauses: 2=O
      also: V L2 S2 V2 V2b M2 O2
      not: potessi > puoi / potresti @verb-form-after(vorremmo_che,SUBJUNCTIVE) / potesse @verb-agrees
    making-wishes.5:
      say: V desidera=wish+you+POLITE@wish-with(desiderare) | T mai=ever | Vb vivere=live | P in=in un=INDEFINITE sobborgo=suburb tranquillo=quiet ?
      also: desidera mai vivere in un tranquillo sobborgo?
    story.1:
      say: M stanco=tired e=and cupo=gloomy , | S Tom=tom | V sbuccia=peel | O patate=potato | P nella=in+DEFINITE sua=his cucina=kitchen rovente=hot:rovente .
    story.2:
      say: V vorrei=want+i+CONDITIONAL>wish+i | Vb avere=have | O uno=INDEFINITE yacht=yacht | M invece_di=instead-of un=INDEFINITE ristorante=restaurant .
    story.3:
      say: L2 se=if | V2 avessi=have+you+SUBJUNCTIVE+PAST | O2 uno=INDEFINITE yacht=yacht , | O che_cosa=what | V faresti=do+you+CONDITIONAL | T tutto=all il=DEFINITE giorno=day ?
    story.4:
      say: V navigherei=sail+i+CONDITIONAL | P fino_a=to:fino_a un'~=INDEFINITE isola=island | L2 e=and | V2 cucinerei=cook+CONDITIONAL | O2 una=INDEFINITE zuppa=soup>stew di=of pesce=fish | R2 per=for gli=DEFINITE abitanti=villager:l'abitante del=of+DEFINITE villaggio=village .
      clauses: 2=main
    story.5:
      say: X complimenti=congratulations , | V hai=AUXILIARY+you | T appena=just | Vb aperto=open+PAST | O un=INDEFINITE altro=other ristorante=restaurant !
  questions:
    - Che cosa fa Tom mentre sogna a occhi aperti? | Sbuccia patate. | Lava i piatti. | Fa il pane.
    - Che cosa farebbe Tom sull'isola? | Cucinerebbe per gli altri. | Dormirebbe in spiaggia. | Costruirebbe una casa.

regrets:
  title: Rimpianti
  patterns:
    unreal-past:
      name: Immaginare un passato diverso
      shape:
        - se S avesse V+to , S avrebbe V+to
        - se S fosse V+to , S sarebbe V+to
      notes: unreal-past-with(se_avesse) subjunctive-for-unreal unreal-result-with(avrebbe)
      forms:
        - sono partita → se fossi partita
        - ho preso → avrei preso
    past-mistakes:
      name: Che cosa si sarebbe dovuto fare
      shape:
        - S avrebbe dovuto Vb O
        - S non avrebbe dovuto Vb O
      notes: should-have-with(avrebbe_dovuto) verb-form-after(dovere,INFINITIVE)
      forms:
        - dovrei → avrei dovuto
        - dovremmo → avremmo dovuto
  sentences:
    unreal-past.1:
      say: L2 se=if | V2 fossi=AUXILIARY+i+SUBJUNCTIVE@unreal-past-with(se_fossi_partita) partita=leave+PAST | T2 prima=earlier>early+COMPARATIVE , | V avrei=AUXILIARY+i+CONDITIONAL preso=catch-transport+PAST | O il=DEFINITE treno=train .
      also: V O L2 V2 T2
      not: fossi > sarei / sono @form-needed(SUBJUNCTIVE) / avessi @auxiliary-choice(partire,essere)
    unreal-past.2:
      say: L2 se=if | V2 avessi=AUXILIARY+you+SUBJUNCTIVE@unreal-past-with(se_avessi_seguito) seguito=follow+PAST | O2 la=DEFINITE ricetta=recipe , | S le=DEFINITE frittelle=pancake | X non=not | V [ si=REFLEXIVE ] sarebbero=AUXILIARY+CONDITIONAL bruciate=burn-intransitive+PAST .
      also:
        - S X V L2 V2 O2 / L2 V2 O2 , X V S
        - S , L2 V2 O2 , X V
      not: avessi > avresti / hai @form-needed(SUBJUNCTIVE) / fossi @auxiliary-choice(seguire,avere)
    unreal-past.3:
      say: V saremmo=AUXILIARY+we+CONDITIONAL@unreal-result-with(saremmo) arrivati=arrive+PAST | T prima=earlier>soon+COMPARATIVE | L2 se=if | V2 avessimo=AUXILIARY+we+SUBJUNCTIVE@unreal-past-with(se_avessimo_scelto) scelto=choose+PAST | O2 un=INDEFINITE altro=other percorso=route .
      also: L2 V2 O2 , V T
      not: saremmo > fossimo / saremo @form-needed(CONDITIONAL) / avremmo @auxiliary-choice(arrivare,essere)
    unreal-past.4:
      say: L2 se=if | X2 non=not | V2 fosse=AUXILIARY+SUBJUNCTIVE@unreal-past-with(se_non_fosse_arrivato) arrivato=arrive>come | S2@new-subject-last l'~=DEFINITE elicottero=helicopter , | S i=DEFINITE marinai=sailor | V sarebbero=AUXILIARY+CONDITIONAL annegati=drown+PAST .
      also:
        - L2 S2 X2 V2 , S V / S V L2 (S2 X2-V2)
        - S , L2 (S2 X2-V2) , V
      not: fosse > sarebbe / è @form-needed(SUBJUNCTIVE) / avesse @auxiliary-choice(arrivare,essere)
    unreal-past.5:
      say: V si=REFLEXIVE sarebbe=AUXILIARY+she+CONDITIONAL dimessa=resign+PAST | L2 se=if | S2 il=DEFINITE [ suo=her ] datore_di_lavoro=employer | O2 l'~=she:la | V2 avesse=AUXILIARY+SUBJUNCTIVE@unreal-past-with(se_l'avesse_pagata) pagata=pay+PAST | M2 di_più=more:di_più ?
      also: L2 S2 O2 V2 M2 , V
    past-mistakes.1:
      say: V avrei=AUXILIARY+i+CONDITIONAL dovuto=must>should@should-have-with(avrei_dovuto) | Vb leggere=read | O il=DEFINITE contratto=contract | M più=more attentamente=carefully .
      also: V Vb M O
      not: dovuto leggere > dovuto letto @verb-form-after(dovere,INFINITIVE) / dovere leggere @verb-form-after(avrei,PARTICIPLE) / dovuto di leggere @word-not-needed(di)
    past-mistakes.2:
      say: V avrebbe=AUXILIARY+you+CONDITIONAL dovuto=must>should@should-have-with(avrebbe_dovuto) | Vb consultare=consult | O un=INDEFINITE medico=doctor | L2 prima=before di=LINKER | V2 prendere=take-medicine+INFINITIVE | O2 questo=this farmaco=medication .
      also: L2 V2 O2 , V Vb O
      not: avrebbe dovuto > sarebbe dovuto @auxiliary-choice(consultare,avere) / avrebbe dovere @verb-form-after(avrebbe,PARTICIPLE) / avresti dovuto @form-matches-listener
    past-mistakes.3:
      say: X non=not | V avremmo=AUXILIARY+we+CONDITIONAL dovuto=must>should@should-have-with(avremmo_dovuto) | Vb spendere=spend | O tutti=all i=DEFINITE [ nostri=our ] risparmi=savings | M in=in mobili=furniture .
      also: X V Vb M O
      not: dovuto spendere > dovuti spendere @word-never-changes(dovuto) / dovuto speso / dovuto spendiamo @verb-form-after(dovere,INFINITIVE)
    past-mistakes.4:
      say: S il=DEFINITE produttore=manufacturer | V avrebbe=AUXILIARY+CONDITIONAL dovuto=must>should@should-have-with(avrebbe_dovuto) | Vb avvertire=warn | O i=DEFINITE clienti=customer | M dei=of+DEFINITE>about cavi=cable difettosi=faulty .
    past-mistakes.5:
      say: V avrei=AUXILIARY+i+CONDITIONAL dovuto=must>should@should-have-with(avrei_dovuto) | Vb rispondere=respond | O alle=to+DEFINITE sue=her critiche=criticism | M con=with più=more calma=calmly ?
      also: V Vb M O
    story.1:
      say: S il=DEFINITE signor_Silva=mr-silva | V torna=return | P da=from un=INDEFINITE lungo=long viaggio=trip | L2 e=and | V2 trova=find | O2 il=DEFINITE giardino=garden | C2@complement-after-object pieno=full di=of erbacce=weed .
      clauses: 2=main
    story.2:
      say: E mi=i:mi | V dispiace=sorry:dispiacere , | X2 non=not | V2 avrei=AUXILIARY+i+CONDITIONAL dovuto=must>should | V2b trascurare=neglect | O2 il=DEFINITE suo=your:suo+POLITE giardino=garden .
      clauses: 2=main
    story.3:
      say: T poi=then , | P dietro=behind la=DEFINITE siepe=hedge , | V@verb-before-object scoprono=discover+they | O una=INDEFINITE zucca=pumpkin enorme=enormous .
    story.4:
      say: L2 se=if | V2 fossi=AUXILIARY+i+SUBJUNCTIVE stato=be+PAST | P2 qui=here , | V avrei=AUXILIARY+i+CONDITIONAL tolto=remove+PAST | O questa=this pianta=plant | M insieme=together alle=to+DEFINITE>with erbacce=weed .
    story.5:
      say: S la=DEFINITE zucca=pumpkin | V vince=win | O un=INDEFINITE premio=prize , | L2 e=and | T2 adesso=now | S2 Omar=omar | V2 si=REFLEXIVE>self definisce=call-name | M2 con_orgoglio=proudly | C2 un=INDEFINITE giardiniere=gardener .
      clauses: 2=main
  questions:
    - Dove cresce la zucca? | Dietro la siepe. | Accanto al cancello. | Sotto una panchina.
    - Perché la pianta di zucca è sopravvissuta? | Omar ha trascurato il giardino. | Omar l'ha annaffiata ogni giorno. | Il signor Silva l'ha coperta.

getting-things-done:
  title: Far fare le cose
  patterns:
    having-things-done:
      name: Far fare un lavoro ad altri
      shape: S fa V+re O
      notes: have-done-with(fare) verb-form-after(fare,INFINITIVE)
      forms:
        - ho riparato → ho fatto riparare
        - posso tradurre → posso far tradurre
    making-and-letting:
      name: Far agire o lasciar agire qualcuno
      shape:
        - S mi fa V+re O
        - S mi lascia V+re O
        - S lascia che S V
      notes: causative-with(fare) permission-with(lasciare) verb-form-after(lasciare_che,SUBJUNCTIVE)
      forms:
        - penso → mi fa pensare
        - tengo → mi lascia tenere
  sentences:
    having-things-done.1:
      say: V ho=AUXILIARY+i fatto=CAUSATIVE@have-done-with(fare) riparare=repair | O il=DEFINITE [ mio=my ] portatile=laptop | P in=in un=INDEFINITE negozio=store vicino=near al=to+DEFINITE mercato=market .
      also:
        - P V O
        - V P O
      not: fatto riparare > fatto riparato @verb-form-after(fare,INFINITIVE) / fatto di riparare @word-not-needed(di) / riparare fatto @word-before-word(fatto,riparare)
    having-things-done.2:
      say: T la=DEFINITE settimana=week prossima=next | V faremo=CAUSATIVE+we+FUTURE@have-done-with(fare) dipingere=paint | O il=DEFINITE soffitto=ceiling della=of+DEFINITE cucina=kitchen .
      also:
        - V O T
        - la prossima settimana faremo dipingere il soffitto della cucina.
        - faremo dipingere il soffitto della cucina la prossima settimana.
        - V T O
      not: faremo dipingere > faremo dipinto @verb-form-after(fare,INFINITIVE) / faremo a dipingere @word-not-needed(a) / saremo dipingere @have-done-with(fare)
    having-things-done.3:
      say: P dove=where | V posso=can+i | Vb far=CAUSATIVE@have-done-with(fare) tradurre=translate | O il=DEFINITE [ mio=my ] diploma=diploma | M in=into inglese=english ?
      also: P V Vb M O
    having-things-done.4:
      say: V dovrebbe=should+you+POLITE | Vb far=CAUSATIVE@have-done-with(fare) pulire=clean-verb | O il=DEFINITE camino=chimney | T prima=before dell'~=of+DEFINITE inverno=winter .
      also:
        - T V Vb O
        - V Vb T O
      not: far pulire > far pulito / far pulisce @verb-form-after(fare,INFINITIVE) / fa pulire @one-verb-changes
    having-things-done.5:
      say: S la=DEFINITE signora_Novak=ms-novak | V ha=AUXILIARY fatto=CAUSATIVE@have-done-with(fare) stampare=print | O nuovi=new opuscoli=brochure | M per=for il=DEFINITE convegno=conference .
      also:
        - M S V O / S V M O
        - la signora Novak ha fatto stampare opuscoli nuovi per il convegno.
        - per il convegno la signora Novak ha fatto stampare opuscoli nuovi.
        - la signora Novak ha fatto stampare per il convegno opuscoli nuovi.
    making-and-letting.1:
      say: S il=DEFINITE cliente=client | E ci=we:ci | V ha=AUXILIARY fatto=CAUSATIVE@causative-with(fare) cambiare=change | O il=DEFINITE design=design | T@duration-after-verb tre=three volte=time-occasion .
      also:
        - S E V T O
        - (T S) E V O
      not: fatto cambiare > fatto cambiamo / fatto cambiato @verb-form-after(fare,INFINITIVE) / fatto a cambiare @word-not-needed(a)
    making-and-letting.2:
      say: S la=DEFINITE [ mia=my ] padrona_di_casa=landlady | E mi=i:mi | V lascia=let@permission-with(lasciare) | Vb tenere=keep-store | O la=DEFINITE bicicletta=bicycle | P in=in cantina=cellar .
      also:
        - S E V Vb P O
        - la padrona di casa mi lascia tenere la mia bicicletta in cantina.
        - la padrona di casa mi lascia tenere in cantina la mia bicicletta.
      not: tenere > di tenere @word-not-needed(di) / tengo / tenuto @verb-form-after(lasciare,INFINITIVE)
    making-and-letting.3:
      say: S questa=this melodia=melody | E mi=i:mi | V fa=CAUSATIVE@causative-with(fare) | T sempre=always | Vb pensare=think | O a=to>about mia=my moglie=wife .
      also:
        - S E V Vb T O
        - S T E V Vb O
      not: pensare > penso / pensato @verb-form-after(fare,INFINITIVE) / di pensare @word-not-needed(di)
    making-and-letting.4:
      say: X [ per_favore=please ] , | Xb non=not | V lasciare=let+IMPERATIVE@permission-with(lasciare) | L2 che=that-clause | S2 il=DEFINITE [ tuo=your ] cane=dog | V2 mastichi=chew+SUBJUNCTIVE | O2 il=DEFINITE tappeto=rug .
      clauses: 2=O
      also:
        - Xb V L2 S2 V2 O2 , X
        - Xb V , X , L2 S2 V2 O2
      not: mastichi > mastica / masticherà / masticando @verb-form-after(lasciare_che,SUBJUNCTIVE)
    making-and-letting.5:
      say: T ieri=yesterday | S Sara=sara e=and Omar=omar | V hanno=AUXILIARY lasciato=let+PAST@permission-with(lasciare) | Vb decorare=decorate | O la=DEFINITE torta=cake | E@doer-after-verb alla=to+DEFINITE figlia=daughter .
      also:
        - (T S) V Vb (O E) / S V Vb (O E) T
        - ieri Omar e Sara hanno lasciato decorare la torta alla figlia.
        - (T S) V E Vb O / S V E Vb O T / S V Vb T O E
        - Omar e Sara ieri hanno lasciato decorare la torta alla figlia.
        - Omar e Sara hanno lasciato decorare la torta alla figlia ieri.
    story.1:
      say: S Omar=omar | V fa=CAUSATIVE pulire=clean-verb | O il=DEFINITE suo=his unico=only-adj completo=suit | M per=for il=DEFINITE concerto=concert della=of+DEFINITE scuola=school .
    story.2:
      say: L2 prima=before di=LINKER | V2 uscire=exit>leave , | V lascia=let+he | L3 che=that-clause | S3 la=DEFINITE figlia=daughter | V3 mangi=eat+SUBJUNCTIVE | O3 delle=INDEFINITE+PLURAL ciliegie=cherry | P3 sulle=on+DEFINITE sue=his ginocchia=lap:le_ginocchia .
      clauses: 3=O
    story.3:
      say: P sulla=on+DEFINITE giacca=jacket | V@verb-before-new-subject appare=appear | S@new-subject-last una=INDEFINITE macchia=stain rossa=red , | L2 e=and | S2 Sara=sara | O2 lo=he:lo | V2 fa=CAUSATIVE stare=stand:stare | C2 fermo=still-motionless .
      clauses: 2=main
    story.4:
      say: M con_calma=calmly | V appunta=pin-verb+she | O un=INDEFINITE tulipano=tulip | P sopra=over la=DEFINITE macchia=stain .
    story.5:
      say: P al=at+DEFINITE concerto=concert | S i=DEFINITE colleghi=colleague | V dicono=say | L2 che=that-clause | X2 non=not | V2 è=AUXILIARY+he | T2 mai=never | V2b stato=be>look-seem | C2 così=so-degree elegante=elegant .
      clauses: 2=O
  questions:
    - Che cosa causa la macchia? | Le ciliegie. | La zuppa di pomodoro. | La vernice rossa.
    - Come fa Sara a risolvere il problema? | Nasconde la macchia. | Lava la giacca. | Si fa prestare un completo.

cause-and-effect:
  title: Causa ed effetto
  patterns:
    degree-and-result:
      name: Dire quanto è forte un effetto
      shape: S V così C che S V
      notes: degree-result-with(così_…_che) clause-after-main
      forms:
        - salata → così salata che
        - molti → così tanti che
    growing-together:
      name: Due cose che cambiano insieme
      shape:
        - più V , più V
        - meno V , meno V
      notes: the-more-with(più,più) comparison-first
  sentences:
    degree-and-result.1:
      say: S la=DEFINITE zuppa=soup | V era=be+IMPERFECT | C così=so-degree salata=salty | L2 che=that-clause@degree-result-with(così_…_che) | S2 nessuno=nobody | V2 riusciva=manage>can | V2b a=LINKER mangiarla=eat+it .
      also: V C S L2 S2 V2 V2b
      not: così salata che > molto salata che / così salata come / così salata di @fixed-pair(così,che)
    degree-and-result.2:
      say: S la=DEFINITE nebbia=fog | V era=be+IMPERFECT | C così=so-degree fitta=dense | L2 che=that-clause@degree-result-with(così_…_che) | X2 non=not | V2 riuscivamo=manage+we>can+we | V2b a=LINKER vedere=see | O2 il=DEFINITE ponte=bridge .
      also: V C S L2 X2 V2 V2b O2
      not: così fitta che > troppo fitta che / così fitta come @fixed-pair(così,che) / tale fitta che @word-for-this-sense(così,tale)
    degree-and-result.3:
      say: V ha=AUXILIARY+she parlato=speak+PAST | M con=with tanta=so-degree:tanto sicurezza=confidently | L2 che=that-clause@degree-result-with(tanta_…_che) | S2 gli=DEFINITE investitori=investor | V2 hanno=AUXILIARY creduto=believe+PAST | O2 a=to ogni=every parola=word .
    degree-and-result.4:
      say: V è=AUXILIARY stata=be+PAST | C una=INDEFINITE giornata=day:la_giornata così=so-degree faticosa=exhausting | L2 che=that-clause@degree-result-with(così_…_che) | V2 mi=REFLEXIVE sono=AUXILIARY+i addormentata=fall-asleep+PAST | T2 a=at cena=dinner .
      also:
        - V C L2 T2 V2
        - è stata una così faticosa giornata che mi sono addormentata a cena.
    degree-and-result.5:
      say: V c'erano=exist+IMPERFECT | S@existing-thing-after-verb [ così=so-degree ] tanti=many:tanti candidati=candidate | L2 che=that-clause@degree-result-with(così_…_che) | S2 i=DEFINITE colloqui=job-interview | V2 sono=AUXILIARY durati=last-verb+PAST | T2@duration-after-verb tutta=all la=DEFINITE settimana=week .
      not: tanti > molti @word-for-this-sense(tanti,molti) / tanto @word-agrees-with(tanti,candidati) / tanti di @word-not-needed(di)
    growing-together.1:
      say: M2@comparison-first più=more@the-more-with(più,più) | V2 mi=REFLEXIVE esercito=practice-verb+i , | M@comparison-first più=more | V@verb-after-focus parlo=speak+i | Mb con_sicurezza=confidently .
      not: più mi esercito > il più mi esercito @word-not-needed(il) / mi esercito più @comparison-first / molto mi esercito @the-more-with(più,più)
    growing-together.2:
      say: M2@comparison-first più=more@the-more-with(più,più) | V2 è=be | C2 grande=big | S2 il=DEFINITE prestito=loan , | M@comparison-first più=more | V sono=be | C alte=high | S le=DEFINITE rate=payment:la_rata mensili=monthly .
      also: M2 ((V2 C2) S2 / S2 V2 C2) , M ((V C) S / S V C)
    growing-together.3:
      say: M2@comparison-first più=more@the-more-with(più,più) | V2 [ si=REFLEXIVE ] strofina=rub+you+POLITE | O2 gli=DEFINITE occhi=eye , | M@comparison-first più=more | E [ le=you:le+POLITE ] | V pruderanno=itch+they+FUTURE .
      not: più le pruderanno > il più le pruderanno @word-not-needed(il) / le pruderanno più @comparison-first / molto le pruderanno @the-more-with(più,più)
    growing-together.4:
      say: O2@comparison-first meno=less@the-more-with(meno,meno) plastica=plastic | V2 usiamo=use+we , | M@comparison-first meno=less | V danneggiamo=harm-verb+we | O l'~=DEFINITE ambiente=environment .
      also: meno usiamo plastica, meno danneggiamo l'ambiente.
      not: meno plastica > il meno plastica @word-not-needed(il) / meno di plastica @word-not-needed(di) / plastica meno @comparison-first
    growing-together.5:
      say: M2@comparison-first più=more@the-more-with(più,più) | T2 [ a_lungo=long-time ] | V2@verb-before-new-subject durava=last-verb+IMPERFECT | S2 la=DEFINITE siccità=drought , | M@comparison-first più=more | S il=DEFINITE grano=wheat | V diventava=become+IMPERFECT | C caro=expensive:caro .
      also: M2 ((T2 V2) S2 / S2 V2 T2 / T2 S2 V2) , M (S V C / (C V) S)
    story.1:
      say: S il=DEFINITE gatto=cat del=of+DEFINITE signor_Silva=mr-silva | V sale=climb | P così=so-degree in_alto=high-adv | Pb su=on un=INDEFINITE pino=pine-tree | L2 che=that-clause | S2 nessuno=nobody | V2 riesce=manage>can | V2b a=LINKER raggiungerlo=reach+it .
    story.2:
      say: M2@comparison-first più=more forte=loudly | V2 gridano=shout | S2 i=DEFINITE vicini=neighbor , | P@comparison-first più=more lontano=far | V@verb-after-focus striscia=crawl+it | Pb lungo=along il=DEFINITE ramo=branch .
    story.3:
      say: S Leo=leo | V sale=climb | P sull'~=on+DEFINITE albero=tree , | L2 ma=but | V2 si=REFLEXIVE spaventa=become+scared | M2 tanto=so-degree:tanto | L3 che=that-clause | X3 non=not | V3 riesce=manage>can | V3b a=LINKER muoversi=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S il=DEFINITE gatto=cat | V sbadiglia=yawn , | O2 lo=he:lo | V2 scavalca=step-verb:scavalcare+over | L3 e=and | V3 scende=descend | M3 per=for cena=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S il=DEFINITE signor_Silva=mr-silva | V porta=bring | O una=INDEFINITE scala=ladder | L2 e=and | V2 promette=promise | V3 di=LINKER non=not dirlo=tell+INFINITIVE+it | R3 a=to nessun=none giornalista=journalist .
      clauses: 2=main 3=O2
  questions:
    - Perché Leo non si muove più? | Ha paura. | È ferito. | Gli si è impigliato il cappotto.
    - Alla fine chi ha bisogno della scala? | Leo. | Il gatto. | Il figlio di un vicino.

in-what-order:
  title: In che ordine
  patterns:
    earlier-past:
      name: Che cosa era successo prima
      shape:
        - S aveva già V+to
        - S era già V+to
      notes: auxiliary-forms-tense(aveva,PAST_PERFECT) earlier-past-with(aveva_chiuso)
      forms:
        - ha chiuso → aveva chiuso
        - sono spariti → erano spariti
    time-limits:
      name: Dire quando qualcosa comincia o finisce
      shape:
        - S V appena S V
        - S V finché S non V
      notes: as-soon-as-with(appena) until-with(finché) empty-negative(finché)
  sentences:
    earlier-past.1:
      say: L2 quando=when-link | V2 sono=AUXILIARY+i arrivato=arrive>reach , | S l'~=DEFINITE ambasciata=embassy | V aveva=AUXILIARY+PAST_PERFECT@earlier-past-with(aveva_chiuso) | T già=already | Vb chiuso=close .
      also: S V (T Vb) L2 V2 / L2 V2 , S V Vb T / S , L2 V2 , V T Vb
      not: aveva > ha / avrà @form-needed(PAST_PERFECT) / avevo @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V si=REFLEXIVE è=AUXILIARY resa_conto=realize+PAST | L2 che=that-clause | V2 aveva=AUXILIARY+she+PAST_PERFECT@earlier-past-with(aveva_frainteso) frainteso=misunderstand | O2 la=DEFINITE domanda=question del=of+DEFINITE cliente=client .
      clauses: 2=O
      not: aveva frainteso > era frainteso @auxiliary-choice(fraintendere,avere) / aveva fraintendere @verb-form-after(aveva,PARTICIPLE) / frainteso @word-needed(aveva)
    earlier-past.3:
      say: L2 quando=when-link | V2@verb-before-new-subject è=AUXILIARY arrivato=arrive+PAST | S2@new-subject-last l'~=DEFINITE idraulico=plumber , | V avevamo=AUXILIARY+we+PAST_PERFECT@earlier-past-with(avevamo_riparato) | T già=already | Vb riparato=repair>fix | O la=DEFINITE perdita=leak-noun .
      also: L2 (S2 V2) , V (T Vb) O / V (T Vb) O L2 (S2 V2)
      not: avevamo > eravamo @auxiliary-choice(riparare,avere) / avremo / avere @form-needed(PAST_PERFECT)
    earlier-past.4:
      say: V avevi=AUXILIARY+you+PAST_PERFECT@earlier-past-with(avevi_usato) | T mai=ever | Vb usato=use | O un=INDEFINITE microscopio=microscope | L2 prima=before di=LINKER | V2 iniziare=start+INFINITIVE | V2b a=LINKER studiare=study | O2 biologia=biology ?
      also: L2 V2 V2b O2 , V (T Vb) O / V Vb T O L2 V2 V2b O2
    earlier-past.5:
      say: S i=DEFINITE passeggeri=passenger | V erano=be+IMPERFECT | C furiosi=furious | L2 perché=because | S2 i=DEFINITE loro=their effetti_personali=belongings | V2 erano=AUXILIARY+PAST_PERFECT@earlier-past-with(erano_spariti) spariti=vanish .
      also: S V C L2 V2 S2
      not: erano spariti > avevano spariti @auxiliary-choice(sparire,essere) / erano sparito @verb-agrees / erano sparire @verb-form-after(erano,PARTICIPLE)
    time-limits.1:
      say: O ti=you:ti | V chiamo=call+i@present-for-future | L2 appena=as-soon-as@as-soon-as-with(appena) | V2@verb-before-new-subject finisce=end-verb | S2@new-subject-last il=DEFINITE seminario=seminar .
      also: O V L2 S2 V2 / L2 (S2 V2) , O V
      not: appena finisce > appena finire @verb-form-after(appena,INDICATIVE) / appena di finisce @word-not-needed(di) / appena come finisce @word-not-needed(come)
    time-limits.2:
      say: V mescola=stir+IMPERATIVE | M delicatamente=gently | O il=DEFINITE composto=mixture | L2 finché=until@until-with(finché) | V2 [ non=PARTICLE@empty-negative(finché) ] diventa=become | C2 liscio=smooth .
      also:
        - V O M L2 V2 C2 / V M L2 O V2 C2
        - L2 V2 C2 , V (M O)
      not: finché > fino @word-for-this-sense(finché,fino) / fino_a @word-for-this-sense(finché,fino_a) / finché di @word-not-needed(di)
    time-limits.3:
      say: L2 appena=as-soon-as@as-soon-as-with(appena) | V2@verb-before-new-subject è=AUXILIARY apparsa=appear+PAST | S2@new-subject-last la=DEFINITE direttrice_d'orchestra=conductor:la_direttrice_d'orchestra , | S il=DEFINITE pubblico=audience | V ha=AUXILIARY cominciato=begin+PAST | Vb ad=LINKER applaudire=clap .
      also: L2 S2 V2 , S V Vb / S V Vb L2 (S2 V2) / S , L2 (S2 V2) , V Vb
    time-limits.4:
      say: X non=not | V possiamo=can+we | Vb iniziare=start | O il=DEFINITE progetto=project | L2 finché=until@until-with(finché) | V2 non=PARTICLE@empty-negative(finché) riceviamo=receive+we | O2 il=DEFINITE pagamento=payment .
      also: L2 V2 O2 , X V Vb O
      not: finché non riceviamo > fino non riceviamo @word-for-this-sense(finché,fino) / finché non ricevere @verb-agrees / finché riceviamo non @word-before-word(non,riceviamo)
    time-limits.5:
      say: S i=DEFINITE pedoni=pedestrian | V hanno=AUXILIARY | Vb aspettato=wait+PAST | M pazientemente=patiently | L2 finché=until@until-with(finché) | S2 il=DEFINITE semaforo=traffic-light | V2 [ non=PARTICLE@empty-negative(finché) ] è=AUXILIARY diventato=become+PAST | C2 verde=green .
      also:
        - S V M Vb L2 S2 V2 C2 / S V Vb M L2 V2 C2 S2 / L2 S2 V2 C2 , S V Vb M
        - S V M Vb L2 V2 C2 S2 / L2 S2 V2 C2 , S V M Vb / (S M) V Vb L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V ha=AUXILIARY lavorato=work+PAST | O alla=at+DEFINITE tesi=thesis | L2 finché=until , | T2 all'~=at+DEFINITE alba=dawn , | S2 il=DEFINITE portatile=laptop | V2 si=REFLEXIVE è=AUXILIARY guastato=break-down+PAST | M2 all'improvviso=suddenly .
    story.2:
      say: X non=not | V aveva=AUXILIARY+she+PAST_PERFECT | T mai=never | Vb fatto=make | O un=INDEFINITE backup=backup , | L2 così=so:così | V2 ha=AUXILIARY chiamato=call+PAST | O2 Tom=tom | M2 in=in lacrime=tear .
      clauses: 2=main
    story.3:
      say: L2 appena=as-soon-as | V2 ha=AUXILIARY sentito=hear+PAST | O2 la=DEFINITE notizia=news , | S lui=he | R le=she:le+DATIVE | V ha=AUXILIARY portato=bring+PAST | O una=INDEFINITE copia=copy stampata=print+PARTICIPLE .
    story.4:
      say: S lei=she | V aveva=AUXILIARY+PAST_PERFECT dimenticato=forget | L2 che=that-clause | T2 domenica=sunday | R2 gli=he:gli+DATIVE | V2 aveva=AUXILIARY+PAST_PERFECT mandato=send | O2 una=INDEFINITE bozza=draft .
      clauses: 2=O
    story.5:
      say: X non=not | V ho=AUXILIARY+i capito=understand+PAST | O niente=nothing , | L2 ma=but | O2 la=it:la | V2 mostro=show+i | M2 con_orgoglio=proudly | R2 a=to ogni=every cliente=customer !
      clauses: 2=main
  questions:
    - Che cosa aveva dimenticato Nina? | Che Tom aveva una bozza. | La sua password. | La data dell'esame.
    - Che cosa fa Tom con la tesi? | La mostra ai clienti. | Ne corregge gli errori. | Ci scrive sopra le ricette.

making-a-case:
  title: Argomentare
  patterns:
    adding-a-point:
      name: Aggiungere un argomento più forte
      shape:
        - S V non solo … , ma anche …
        - non solo V O , ma V anche O
      notes: not-only-with(non_solo,ma_anche)
    one-or-none:
      name: L'uno o l'altro, oppure nessuno dei due
      shape:
        - S V o … o …
        - S non V né … né …
        - né S né S V
      notes: either-or-with(o_…_o) neither-nor-with(né_…_né)
  sentences:
    adding-a-point.1:
      say: S questo=this appartamento=apartment | X non=not | V è=be | Xb solo=only@not-only-with(non_solo,ma_anche) | C accogliente=cozy , | Cb ma=but [ anche=also ] economico=affordable .
      also: S (X Xb V / V X Xb) C , Cb / X Xb S V C , Cb
      not: ma anche > e anche / ma neanche @fixed-pair(non_solo,ma_anche) / anche ma @word-before-word(ma,anche)
    adding-a-point.2:
      say: S l'~=DEFINITE energia=energy solare=solar | X non=not | V è=be | Xb solo=only@not-only-with(non_solo,ma_anche) | C più=more pulita=clean , | Cb ma=but [ anche=also ] più=more economica=cheap | M del=than:di+DEFINITE carbone=coal .
      also: (S (X V Xb / X Xb V / V X Xb) / X Xb S V) (C , Cb M / C M , Cb)
      not: solo > sola / soli @word-never-changes(solo) / unico @fixed-pair(non_solo,ma_anche)
    adding-a-point.3:
      say: X non=not | Xb solo=only@not-only-with(non_solo,ma_anche) | V ha=AUXILIARY+you+POLITE | Vb individuato=identify+PAST | O il=DEFINITE problema=problem , | L2 ma=but | V2 ha=AUXILIARY | X2 [ anche=also ] | V2b trovato=find+PAST | O2 una=INDEFINITE soluzione=solution .
      clauses: 2=main
      also:
        - X (Xb V) Vb O , L2 V2 (X2 V2b) O2
        - X (Xb V) Vb O , V2 (X2 V2b) O2 ~L2
        - (V X Xb / X V Xb) Vb O , L2 X2 V2b O2 ~V2
    adding-a-point.4:
      say: S i=DEFINITE vaccini=vaccine | V proteggono=protect | O non=not solo=only@not-only-with(non_solo,ma_anche) i=DEFINITE nostri=our figli=child:il_figlio , | Ob ma=but [ anche=also ] l'~=DEFINITE intera=whole comunità=community .
      also:
        - i vaccini non proteggono solo i nostri figli, ma anche l'intera comunità.
        - i vaccini non solo proteggono i nostri figli, ma anche l'intera comunità.
      not: non solo > no solo @word-for-this-sense(non,no) / solo non @word-before-word(non,solo) / non soli @word-never-changes(solo)
    adding-a-point.5:
      say: X non=not | V è=be+she | Xb solo=only@not-only-with(non_solo,ma_anche) | C [ una=INDEFINITE ] [ mia=my ] collega=colleague , | Cb ma=but [ anche=also ] la=DEFINITE mia=my migliore=good:migliore+SUPERLATIVE>close-adj amica=friend .
      also:
        - (X Xb V / V X Xb) C , Cb
        - non è solo una mia collega, ma anche la mia amica migliore.
        - è non solo una mia collega, ma anche la mia amica migliore.
        - non solo è una mia collega, ma anche la mia amica migliore.
    one-or-none.1:
      say: V possiamo=can+we | Vb [ o=either@either-or-with(o_…_o) ] rimandare=postpone | O il=DEFINITE convegno=conference | L2 o=or | V2 tenerlo=hold-event+it | M2 online=online .
      clauses: 2=main
      also: o possiamo rimandare il convegno o tenerlo online.
      not: o tenerlo > né tenerlo / ma tenerlo @either-or-with(o_…_o) / o tenendolo @verb-form-after(potere,INFINITIVE)
    one-or-none.2:
      say: X non=not | V ho=have+i | O né=neither@neither-nor-with(né_…_né) il=DEFINITE tempo=time | Ob né=nor l'~=DEFINITE energia=energy | M per=for un=INDEFINITE litigio=argument-quarrel .
      also:
        - M X V (O Ob) / X V Ob O M
        - non ho il tempo né l'energia per un litigio.
        - non ho tempo né energia per un litigio.
        - non ho né tempo né energia per un litigio.
        - non ho né energia né tempo per un litigio.
        - non ho l'energia né il tempo per un litigio.
      not: non ho né > ho né @negative-concord(né) / non ho ne @word-for-this-sense(né,ne) / non ho no @neither-nor-with(né_…_né)
    one-or-none.3:
      say: V può=can+you+POLITE | Vb presentare=submit | O la=DEFINITE [ sua=your:suo+POLITE ] domanda=application | L@either-or-with(o_…_o) [ o=either ] | M online=online | Lb@either-or-with(o_…_o) o=or | Mb di_persona=in-person .
      also: V Vb O L Mb Lb M
    one-or-none.4:
      say: S né=neither@neither-nor-with(né_…_né) il=DEFINITE venditore=seller | Sb né=nor il=DEFINITE produttore=manufacturer | V hanno=AUXILIARY risposto=answer+PAST | O al=to+DEFINITE mio=my reclamo=complaint .
      also: Sb S V O
      not: né il produttore > o il produttore / e il produttore / ne il produttore @neither-nor-with(né_…_né)
    one-or-none.5:
      say: L@linker-first [ o=either@either-or-with(o_…_o) ] | S questo=this termometro=thermometer | V è=be | C difettoso=faulty , | L2 o=or | V2 hai=have+you | O2 la=DEFINITE febbre=fever alta=high .
      clauses: 2=main
      also: L V2 O2 , L2 S V C
    story.1:
      say: S il=DEFINITE nuovo=new dolce=dessert di=of Tom=tom | V contiene=contain | O non=not solo=only pesche=peach , | Ob ma=but anche=also olive=olive .
    story.2:
      say: S né=neither Mia=mia | Sb né=nor Leo=leo | V riescono=manage>can | Vb a=LINKER mangiarne=eat+PARTITIVE | O più=more di=than:di una=one cucchiaiata=spoonful .
    story.3:
      say: X francamente=frankly , | V devi=must+you | Vb o=either cambiare=change | O ricetta=recipe | L2 o=or | V2 trovare=find | O2 amici=friend più=more coraggiosi=brave .
      clauses: 2=main
    story.4:
      say: M leggermente=slightly offeso=offended , | S Tom=tom | V aggiunge=add | O dell'~=PARTITIVE>some aceto=vinegar | L2 e=and | V2 serve=serve | O2 il=DEFINITE dolce=dessert | C2@complement-after-object come=as insalata=salad .
      clauses: 2=main
    story.5:
      say: S gli=DEFINITE amici=friend | V mangiano=eat | O tutto=everything | L2 e=and | O2 lo=he:lo | V2 definiscono=call-name | C2 un=INDEFINITE genio=genius .
      clauses: 2=main
  questions:
    - Che cosa aggiunge Tom al piatto? | Dell'aceto. | Del miele. | Della panna.
    - Che cosa pensano Mia e Leo dell'insalata? | La adorano. | È troppo acida. | È troppo dolce.

adding-detail:
  title: Aggiungere dettagli
  patterns:
    owner-or-place:
      name: Descrivere attraverso il possesso o il luogo
      shape:
        - … la cui S V
        - … dove S V
      notes: whose-with(il_cui) where-clause-with(dove) relative-after-noun
      forms: il cui romanzo, la cui figlia, i cui voli
    extra-information:
      name: Aggiungere un'informazione di passaggio
      shape:
        - S , che V … , V …
        - S V P , dove V …
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: V ho=have+i | O una=INDEFINITE collega=colleague | S2 la=DEFINITE@word-agrees-with(la,figlia) cui=whose-link@whose-with(la_cui) figlia=daughter | V2 suona=play-music | O2 il=DEFINITE violoncello=cello .
      clauses: 2=in-O
      not: la cui > cui @word-needed(la) / la che / la quale @whose-with(la_cui)
    owner-or-place.2:
      say: S questa=this | V è=be | C la=DEFINITE casetta=cottage | P2 dove=where-link@where-clause-with(dove) | V2 abbiamo=AUXILIARY+we passato=spend-time+PAST | O2 la=DEFINITE [ nostra=our ] prima=first estate=summer | M2 insieme=together .
      clauses: 2=in-C
      also:
        - (S V) C P2 V2 (O2 M2)
        - V C P2 V2 (O2 M2) ~S
        - C P2 V2 (O2 M2) V S
      not: dove > cui / quale / chi @where-clause-with(dove)
    owner-or-place.3:
      say: S i=DEFINITE passeggeri=passenger | S2 i=DEFINITE cui=whose-link@whose-with(i_cui) voli=flight | V2 sono=AUXILIARY stati=PASSIVE annullati=cancel | V riceveranno=receive+FUTURE | O un=INDEFINITE risarcimento=compensation .
      clauses: 2=in-S
      also: V O S S2 V2
      not: i cui > il cui @word-agrees-with(i,voli) / i loro / i che @whose-with(i_cui)
    owner-or-place.4:
      say: V conosce=know:conoscere+you+POLITE | O un=INDEFINITE posto=place | P2 dove=where-link@where-clause-with(dove) | V2 [ posso=can+i ] | V2b noleggiare=rent-verb:noleggiare | O2 un=INDEFINITE motorino=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V ha=AUXILIARY intervistato=interview-verb+PAST | O un=INDEFINITE autore=author | S2 il=DEFINITE cui=whose-link@whose-with(il_cui) primo=first romanzo=novel | V2 è=AUXILIARY diventato=become+PAST | C2 un=INDEFINITE bestseller=bestseller .
      clauses: 2=in-O
      not: il cui > cui il @word-before-word(il,cui) / il chi @whose-with(il_cui) / la cui @word-agrees-with(il,romanzo)
    extra-information.1:
      say: S il=DEFINITE mio=my vicino=neighbor , | S2 [ che=RELATIVE@extra-information | V2 è=be ] | C2 [ un=INDEFINITE ] ingegnere=engineer in_pensione=retired , | R mi=i:mi>my | V ha=AUXILIARY riparato=repair+PAST | O il=DEFINITE telescopio=telescope .
      clauses: 2=in-S
      also: il vicino, che è un ingegnere in pensione, ha riparato il mio telescopio.
      not: che > chi @word-for-this-sense(che,chi) / cui @word-for-this-sense(che,cui) / che lui @word-not-needed(lui)
    extra-information.2:
      say: S il=DEFINITE vecchio=old mulino=mill , | S2 [ che=RELATIVE@extra-information | V2 è=AUXILIARY ] rimasto=remain>be | C2 vuoto=empty | T2 per=for decenni=decade , | T adesso=now | V è=be | C un=INDEFINITE museo=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2 (C2 T2) / T2 V2 C2) , ((T V) C / V C T)
        - T S , S2 V2 (C2 T2) , V C
        - il mulino vecchio, che è rimasto vuoto per decenni, adesso è un museo.
        - il vecchio mulino, vuoto per decenni, adesso è un museo.
      not: che > chi @word-for-this-sense(che,chi) / quale @word-for-this-sense(che,quale) / cui @word-for-this-sense(che,cui)
    extra-information.3:
      say: S la=DEFINITE signora_Novak=ms-novak , | S2 che=RELATIVE@extra-information | T2 di_rado=seldom | V2 loda=praise | O2 qualcuno=anyone , | V ha=AUXILIARY definito=call-name+PAST | O il=DEFINITE mio=my schizzo=sketch | C@complement-after-object un=INDEFINITE capolavoro=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2 O2 / V2 (T2 O2)) , V (O C)
    extra-information.4:
      say: S questo=this tessuto=fabric , | O2 che=RELATIVE@extra-information | V2 ho=AUXILIARY+i comprato=buy+PAST | P2 in=in India=india , | V è=AUXILIARY [ stato=PASSIVE ] tinto=dye | M a=at>by mano=hand .
      clauses: 2=in-S
      not: che ho > che lo ho @word-not-needed(lo) / quale ho @word-for-this-sense(che,quale) / cui ho @word-for-this-sense(che,cui)
    extra-information.5:
      say: S Leo=leo | V torna=return | T spesso=often | P al=to+DEFINITE Cairo=cairo , | P2 dove=where-link@extra-information | T2 un_tempo=once-formerly | V2 ha=AUXILIARY+he studiato=study+PAST | O2 giornalismo=journalism .
      clauses: 2=in-P
      also: (S V T / (S T) V) P , P2 (T2 V2 O2 / V2 (T2 O2))
    story.1:
      say: S Mia=mia , | S2 che=RELATIVE | V2 adora=adore | O2 i=DEFINITE vecchi=old libri=book , | P al=at+DEFINITE mercato=market | V trova=find | O una=INDEFINITE foto=photo | Pb in=in uno=one di=of questi=this>they .
      clauses: 2=in-S
    story.2:
      say: V ritrae=portray:ritrarre>show+it | O una=INDEFINITE giovane=young donna=woman | P sulla=on+DEFINITE veranda=porch della=of+DEFINITE casa=house | P2 dove=where-link | V2 vive=live | S2 il=DEFINITE signor_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V porta=bring | O la=DEFINITE foto=photo | R al=to+DEFINITE signor_Silva=mr-silva , | S2 che=RELATIVE | O2 la=it:la | V2 contempla=gaze | M2 in=in silenzio=silence .
      clauses: 2=in-R
    story.4:
      say: S questa=this | V è=be | C mia=my moglie=wife , | X2 di=of cui=whose-link | T2 quarant'~=forty anni=year fa=ago | V2 ho=AUXILIARY+i prestato=lend+PAST | R2 a=to qualcuno=someone | O2 il=DEFINITE libro=book preferito=favorite .
      clauses: 2=in-C
    story.5:
      say: T la=DEFINITE mattina=morning dopo=after>next | S lui=he | V trova=find | O quel=that libro=book | P sulla=on+DEFINITE veranda=porch , | M con=with un=INDEFINITE biglietto=note di=of Mia=mia .
  questions:
    - Che fine aveva fatto il libro? | Il signor Silva l'aveva prestato. | Sua moglie l'aveva venduto. | L'aveva preso un ladro.
    - Che cosa trova il signor Silva la mattina dopo? | Il libro preferito di sua moglie. | Un'altra foto. | Una vecchia lettera.

decisions:
  title: Decisioni
  patterns:
    action-left-out:
      name: Sostituire o saltare un'azione
      shape:
        - invece di V+re , S V
        - S V senza V+re
      notes: instead-with(invece_di) without-doing-with(senza) verb-form-after(senza,INFINITIVE)
    preferring-an-action:
      name: Preferire un'azione a un'altra
      shape: S preferisce Vb piuttosto che V+re
      notes: preference-with(preferire_…_piuttosto_che) verb-form-after(preferire,INFINITIVE)
      forms: preferire → preferisco, preferisci, preferisce, preferirei
  sentences:
    action-left-out.1:
      say: L2 invece_di=instead-of@instead-with(invece_di) | V2 comprare=buy+INFINITIVE | O2 un=INDEFINITE portatile=laptop nuovo=new , | V ho=AUXILIARY+i riparato=repair+PAST | O quello=that@stand-in-word(quello) vecchio=old .
      also:
        - V O L2 V2 O2
        - invece di comprare un nuovo portatile, ho riparato quello vecchio.
        - ho riparato quello vecchio invece di comprare un nuovo portatile.
      not: comprare > comprando / compro / comprato @verb-form-after(invece_di,INFINITIVE)
    action-left-out.2:
      say: V ha=AUXILIARY+he firmato=sign+PAST | O il=DEFINITE contratto_d'affitto=lease | L2 senza=without@without-doing-with(senza) | V2 consultare=consult+INFINITIVE | O2 un=INDEFINITE avvocato=lawyer .
      also: L2 V2 O2 , V O
      not: consultare > consultando / consultato @verb-form-after(senza,INFINITIVE) / di consultare @word-not-needed(di)
    action-left-out.3:
      say: V dovremmo=should+we | Vb collaborare=cooperate | L2 invece_di=instead-of@instead-with(invece_di) | V2 incolparci=blame+INFINITIVE+RECIPROCAL | M2 [ a_vicenda=each-other ] .
      also: L2 V2 M2 , V Vb
    action-left-out.4:
      say: V riesci=manage+you>can+you | Vb a=LINKER capire=understand | O questo=this film=movie | L2 senza=without@without-doing-with(senza) | V2 leggere=read+INFINITIVE | O2 i=DEFINITE sottotitoli=subtitle ?
      also: L2 V2 O2 , V Vb O
      not: leggere > leggendo / leggi @verb-form-after(senza,INFINITIVE) / di leggere @word-not-needed(di)
    action-left-out.5:
      say: L2 invece_di=instead-of@instead-with(invece_di) | V2 vendere=sell+INFINITIVE | O2 il=DEFINITE [ loro=their ] pianoforte=piano , | O l'~=it:lo | V hanno=AUXILIARY+they donato=donate+PAST | R a=to una=INDEFINITE scuola=school .
      also: O V R , L2 V2 O2
    preferring-an-action.1:
      say: V preferisco=prefer+i | Vb camminare=walk | L2 piuttosto_che=than:piuttosto_che@preference-with(piuttosto_che) | V2 prendere=take-transport+INFINITIVE | O2 un=INDEFINITE autobus=bus affollato=crowded .
      also: L2 V2 O2 , V Vb
      not: camminare > camminando / cammino @verb-form-after(preferire,INFINITIVE) / a camminare @word-not-needed(a)
    preferring-an-action.2:
      say: V preferisci=prefer+you@preference-with(preferire) | Vb tritare=chop | O le=DEFINITE cipolle=onion | L2 o=or | V2 sbucciare=peel | O2 le=DEFINITE patate=potato ?
      clauses: 2=main
      also:
        - V V2 O2 L2 Vb O
        - preferisci tritare cipolle o sbucciare patate?
        - preferisci sbucciare patate o tritare cipolle?
      not: tritare > triti / tritando @verb-form-after(preferire,INFINITIVE) / a tritare @word-not-needed(a)
    preferring-an-action.3:
      say: S molti=many dipendenti=employee | V preferiscono=prefer | Vb lavorare=work | P da=from casa=home | L2 piuttosto_che=than:piuttosto_che@preference-with(piuttosto_che) | V2 fare_i_pendolari=commute+INFINITIVE | T2 ogni=every giorno=day .
      also: L2 V2 T2 , S V Vb P / S , L2 V2 T2 , V Vb P
    preferring-an-action.4:
      say: V preferiremmo=prefer+we+CONDITIONAL | Vb perdere=lose | O soldi=money | L2 piuttosto_che=than:piuttosto_che@preference-with(piuttosto_che) | V2 ingannare=deceive+INFINITIVE | O2 i=DEFINITE [ nostri=our ] clienti=client .
      also: L2 V2 O2 , V Vb O
      not: ingannare > inganniamo / ingannando / ingannato @verb-form-after(piuttosto_che,INFINITIVE)
    preferring-an-action.5:
      say: S Sara=sara | V preferisce=prefer | Vb risolvere=solve | O [ i=DEFINITE ] problemi=problem | L2 piuttosto_che=than:piuttosto_che@preference-with(piuttosto_che) | V2 lamentarsene=complain+INFINITIVE+they@pronoun-in-word .
      also: L2 V2 , S V Vb O / S , L2 V2 , V Vb O
    story.1:
      say: S un=INDEFINITE prestigioso=prestigious ospedale=hospital in=in Canada=canada | V offre=offer | R a=to Sara=sara | O un=INDEFINITE posto=job:il_posto ben_pagato=well-paid come=as direttrice=director:la_direttrice .
    story.2:
      say: L2 invece_di=instead-of | V2 festeggiare=celebrate+INFINITIVE , | S lei=she | V spazza=sweep | O la=DEFINITE terrazza=terrace | L3 senza=without | V3 dire=say+INFINITIVE | O3 una=INDEFINITE parola=word .
    story.3:
      say: X francamente=frankly , | V preferisco=prefer+i | Vb curare=treat-medically | O i=DEFINITE pazienti=patient | L2 piuttosto_che=than:piuttosto_che | V2 stare_seduta=sit+INFINITIVE | P2 in=in riunione=meeting | T2 tutto=all il=DEFINITE giorno=day .
    story.4:
      say: L allora=then:allora | V restiamo=stay+we+IMPERATIVE | P nella=in+DEFINITE città=town | P2 dove=where-link | V2 sei=be+you | C2 felice=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V è=be | C sollevata=relieved , | L2 e=and | S2 Omar=omar | V2 confessa=confess | L3 che=that-clause | X3 comunque=anyway | V3 ha=AUXILIARY+he perso=lose+PAST | O3 i=DEFINITE loro=their passaporti=passport .
      clauses: 2=main 3=O2
  questions:
    - Perché Sara non vuole quel posto? | Preferisce curare i pazienti. | Lo stipendio è basso. | In Canada fa troppo freddo.
    - Che cosa confessa Omar? | Di aver perso i passaporti. | Di aver comprato i biglietti. | Di aver paura di volare.

in-a-meeting:
  title: In riunione
  patterns:
    said-or-believed:
      name: Che cosa si dice o si crede
      shape:
        - si dice che S sia C
        - si ritiene che S abbia V+to
      notes: hearsay-with(si_dice_che) verb-form-after(si_dice_che,SUBJUNCTIVE)
      forms:
        - è → si dice che sia
        - ha causato → si ritiene che abbia causato
    recommending-and-insisting:
      name: Consigliare e insistere
      shape:
        - R consiglio di V+re
        - S pretende che S V
      notes: ask-someone-with(di) demand-takes-form(SUBJUNCTIVE)
      forms:
        - fare → le consiglio di fare
        - è → pretende che sia
  sentences:
    said-or-believed.1:
      say: V si=IMPERSONAL dice=say@hearsay-with(si_dice_che) | L2 [ che=that-clause ] | S2 la=DEFINITE nuova=new direttrice=director:la_direttrice | V2 sia=be+SUBJUNCTIVE | C2 molto=very esigente=demanding .
      clauses: 2=S
      also:
        - S2 V L2 V2 C2
        - si dice che la direttrice nuova sia molto esigente.
      not: si dice che > si dicono che @verb-agrees / dice si che @word-before-word(si,dice) / si dice di @that-clause-with(che)
    said-or-believed.2:
      say: V si=IMPERSONAL prevede=expect:prevedere@hearsay-with(si_prevede_che) | L2 [ che=that-clause ] | T2 l'~=DEFINITE anno=year prossimo=next | S2 i=DEFINITE nostri=our profitti=profit | V2 aumentino=rise+SUBJUNCTIVE | M2 notevolmente=significantly .
      clauses: 2=S
      also:
        - V L2 S2 (T2 V2-M2) / T2 V L2 S2 V2 M2
        - S2 V L2 V2 M2 T2
    said-or-believed.3:
      say: V si=IMPERSONAL ritiene=believe:ritenere@hearsay-with(si_ritiene_che) | L2 [ che=that-clause ] | S2 un=INDEFINITE cavo=cable difettoso=faulty | V2 abbia=AUXILIARY+SUBJUNCTIVE causato=cause+PAST | O2 l'~=DEFINITE incendio=fire-blaze .
      clauses: 2=S
      not: abbia > avere @verb-form-after(si_ritiene_che,SUBJUNCTIVE) / sia @auxiliary-choice(causare,avere) / abbiano @verb-agrees
    said-or-believed.4:
      say: V pare=seem:parere>report-verb@hearsay-with(pare_che) | L2 [ che=that-clause ] | S2 le=DEFINITE due=two società=corporation | V2 stiano=PROGRESSIVE+SUBJUNCTIVE pianificando=plan-verb:pianificare | O2 una=INDEFINITE fusione=merger .
      clauses: 2=S
      also: S2 V L2 V2 O2
      not: stiano > stare @verb-form-after(pare_che,SUBJUNCTIVE) / stia @verb-agrees / siano @progressive-with(stare)
    said-or-believed.5:
      say: V si=IMPERSONAL stima=estimate@hearsay-with(si_stima_che) | L2 che=that-clause | S2 il=DEFINITE progetto=project | V2 richiederà=take-time+FUTURE | O2 un=INDEFINITE decennio=decade .
      clauses: 2=S
      also: S2 V L2 V2 O2
    recommending-and-insisting.1:
      say: R [ le=you:le+POLITE ] | V consiglio=recommend+i | V2 di=LINKER@ask-someone-with(di) fare=make+INFINITIVE | O2 un=INDEFINITE backup=backup dei=of+DEFINITE [ suoi=your:suo+POLITE ] dati=data .
      clauses: 2=O
      not: di fare > fare / a fare @verb-takes-preposition(consigliare,di) / di faccia @verb-form-after(di,INFINITIVE)
    recommending-and-insisting.2:
      say: S la=DEFINITE signora_Novak=ms-novak | V insiste=insist | L2 perché=so-that:perché>that-clause | S2 ogni=every dipendente=employee | V2 sia=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 puntuale=punctual .
      clauses: 2=O
      not: sia > essere / essendo @demand-takes-form(SUBJUNCTIVE) / siano @verb-agrees
    recommending-and-insisting.3:
      say: V suggerisco=suggest+i | V2 di=LINKER@verb-takes-preposition(suggerire,di) rimandare=postpone+INFINITIVE | O2 la=DEFINITE campagna=campaign pubblicitaria=advertising:pubblicitario | T2 alla=to+DEFINITE>until primavera=spring .
      clauses: 2=O
      also: V V2 T2 O2
    recommending-and-insisting.4:
      say: S gli=DEFINITE operai=worker | V hanno=AUXILIARY preteso=demand+PAST | L2 che=that-clause | S2 l'~=DEFINITE azienda=company | V2 aumentasse=raise:aumentare+SUBJUNCTIVE+PAST@demand-takes-form(SUBJUNCTIVE) | O2 i=DEFINITE [ loro=their ] salari=wage .
      clauses: 2=O
      also: gli operai hanno preteso che l'azienda aumentasse loro i salari.
      not: aumentasse > aumentava / aumenterebbe / aumentare @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: R [ mi=i:mi ] | V consiglia=recommend+you+POLITE | V2 di=LINKER@ask-someone-with(di) cercare=look-for+INFINITIVE | O2 un=INDEFINITE altro=other fornitore=supplier ?
      clauses: 2=O
      not: di cercare > che cercare / a cercare @verb-takes-preposition(consigliare,di) / di cerco @verb-form-after(di,INFINITIVE)
    story.1:
      say: V si=IMPERSONAL dice=say | L2 che=that-clause | S2 il=DEFINITE nuovo=new cliente=client , | X2@aside-after-phrase un=INDEFINITE ricco=wealthy banchiere=banker , | V2 odi=hate+SUBJUNCTIVE | V2b aspettare=wait .
      clauses: 2=S
    story.2:
      say: V insisto=insist+i | L2 perché=so-that:perché>that-clause | T2 domani=tomorrow | S2 lei=you:lei+POLITE | V2 sia=be+SUBJUNCTIVE | P2 qui=here | T2b alle=at+DEFINITE nove=nine in_punto=precisely:in_punto .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V arriva=arrive | T con=with venti=twenty minuti=minute di=of ritardo=delay>late-adv | L2 ed=and | V2 entra=enter | M2 nervosamente=nervously | P2 in=in una=INDEFINITE sala_riunioni=conference-room vuota=empty .
      clauses: 2=main
    story.4:
      say: V abbiamo=AUXILIARY+we perso=lose+PAST | O il=DEFINITE cliente=client | M per_colpa=because-of:per_colpa_di mia=my>i ?
    story.5:
      say: O lo=he:lo | V aspettiamo=wait+we>expect | T alle=at+DEFINITE dieci=ten , | L2 ma=but | V2 ho=AUXILIARY+i detto=say+PAST | O2 alle=at+DEFINITE nove=nine | L3 perché=because | O3 la=you:la+POLITE | V3 conosco=know:conoscere+i | M3 bene=well .
      clauses: 2=main 3=under-2
  questions:
    - Con quanto ritardo arriva Mia? | Venti minuti. | Cinque minuti. | Un'ora.
    - Perché il cliente non c'è? | La riunione inizia più tardi. | È già andato via. | Ha perso il treno.

two-sides:
  title: Le due facce della medaglia
  patterns:
    contrasting-facts:
      name: Contrapporre due fatti
      shape: S V , mentre S V
      notes: whereas-with(mentre) parallel-halves
    despite-obstacles:
      name: Che cosa resta vero nonostante un ostacolo
      shape:
        - nonostante M , S V
        - S V anche se S V
      notes: despite-with(nonostante) even-if-with(anche_se)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V è=be | C [ un=INDEFINITE ] ottimista=optimist , | L2 mentre=whereas@whereas-with(mentre) | S2 sua=his moglie=wife | V2 è=be | C2 [ una=INDEFINITE ] pessimista=pessimist .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C
        - S2 V2 C2 , L2 S V C
      not: mentre > durante @word-for-this-sense(mentre,durante) / invece_di @word-for-this-sense(mentre,invece_di) / mentre di @word-not-needed(di)
    contrasting-facts.2:
      say: E@experiencer-first a=to me=i:me | V piace=like | S l'~=DEFINITE architettura=architecture contemporanea=contemporary , | L2 mentre=whereas@whereas-with(mentre) | S2 [ il=DEFINITE ] mio=my fratello_maggiore=older-brother | V2 preferisce=prefer | O2 i=DEFINITE castelli=castle medievali=medieval .
      also: L2 E V S , S2 V2 O2 / L2 S2 V2 O2 , E V S / S2 V2 O2 , L2 E V S
    contrasting-facts.3:
      say: S la=DEFINITE popolazione=population urbana=urban | V cresce=grow , | L2 mentre=whereas@whereas-with(mentre) | S2 quella=that>population@stand-in-word(quella) rurale=rural | V2 si=REFLEXIVE riduce=shrink .
      also:
        - L2 (S V) , (S2 V2) / (S V) , L2 (S2 V2)
        - la popolazione rurale si riduce, mentre quella urbana cresce.
        - mentre la popolazione rurale si riduce, quella urbana cresce.
      not: mentre quella > durante quella @word-for-this-sense(mentre,durante) / mentre quello @word-agrees-with(quella,popolazione) / quella mentre @linker-first
    contrasting-facts.4:
      say: S [ tu=you ] | V hai=have | O uno=INDEFINITE stipendio=salary fisso=fixed , | L2 mentre=whereas@whereas-with(mentre) | S2 il=DEFINITE mio=my reddito=income | V2 cambia=change-intransitive | T2 ogni=every mese=month .
      also:
        - L2 S V O , S2 V2 T2 / S V O , L2 (T2 S2) V2 / S2 V2 T2 , L2 S V O / L2 S2 V2 T2 , S V O
        - L2 S V O , (T2 S2) V2
      not: cambia > cambi / cambiare / cambiando @verb-form-after(mentre,INDICATIVE)
    contrasting-facts.5:
      say: S i=DEFINITE gufi=owl | T di_solito=usually | V cacciano=hunt | Tb di=of>at notte=night , | L2 mentre=whereas@whereas-with(mentre) | S2 le=DEFINITE aquile=eagle | V2 [ cacciano=hunt ] | T2 di=of>in giorno=daytime .
      also:
        - ((S T) V / S V T) Tb , L2 S2 V2 T2 / L2 ((S T) V / S V T) Tb , S2 V2 T2
        - S V Tb , T , L2 S2 V2 T2
    despite-obstacles.1:
      say: M nonostante=despite@despite-with(nonostante) la=DEFINITE forte=heavy-intense pioggia=rain , | V ha=AUXILIARY+she finito=finish+PAST | O la=DEFINITE sua=her prima=first maratona=marathon .
      also:
        - V O M
        - nonostante la pioggia forte, ha finito la sua prima maratona.
        - ha finito la sua prima maratona nonostante la pioggia forte.
      not: nonostante la > nonostante della @word-not-needed(di) / sebbene la @word-for-this-sense(nonostante,sebbene) / anche_se la @word-for-this-sense(nonostante,anche_se)
    despite-obstacles.2:
      say: V continuerò=continue+i+FUTURE | Vb a=LINKER scrivere=write | L2 anche_se=even-if@even-if-with(anche_se) | S2 nessuno=nobody | V2 pubblicherà=publish+FUTURE | O2 il=DEFINITE mio=my romanzo=novel .
      also: L2 S2 V2 O2 , V Vb
      not: anche_se > anche / perfino @even-if-with(anche_se) / anche_se che @word-not-needed(che)
    despite-obstacles.3:
      say: M nonostante=despite@despite-with(nonostante) la=DEFINITE pensione=pension modesta=modest-small , | V aiuta=help+he | T sempre=always | Mb generosamente=generously | O i=DEFINITE [ suoi=his ] vicini=neighbor .
      also:
        - M , V T O Mb / V T (Mb O) , M
        - nonostante la modesta pensione, aiuta sempre generosamente i suoi vicini.
        - nonostante la modesta pensione, aiuta sempre i suoi vicini generosamente.
        - aiuta sempre generosamente i suoi vicini, nonostante la modesta pensione.
        - aiuta sempre i suoi vicini generosamente, nonostante la modesta pensione.
    despite-obstacles.4:
      say: V dovete=must+you-plural | Vb obbedire=obey | O alle=to+DEFINITE regole=rule | L2 anche_se=even-if@even-if-with(anche_se) | V2 sembrano=seem+they | C2 assurde=absurd .
      also: L2 V2 C2 , V Vb O
      not: sembrano > sembrino / sembrare @verb-form-after(anche_se,INDICATIVE) / sembra @verb-agrees
    despite-obstacles.5:
      say: M nonostante=despite@despite-with(nonostante) diversi=several contrattempi=setback , | V siamo=be+we | T ancora=still | C ottimisti=optimistic | Mb sull'~=about+DEFINITE esito=outcome .
      also: V T C Mb , M
      not: nonostante > nonostante di @word-not-needed(di) / sebbene @word-for-this-sense(nonostante,sebbene) / nonostante che @word-not-needed(che)
    story.1:
      say: S Nina=nina | V vuole=want | Vb guardare=watch | O le=DEFINITE stelle=star , | L2 mentre=whereas | S2 Leo=leo | V2 vuole=want | V2b restare=stay | P2 accanto=next-to al=to+DEFINITE caminetto=fireplace .
    story.2:
      say: V salirò=climb+i+FUTURE>go+i | P sulla=on+DEFINITE collina=hill , | L2 anche_se=even-if | V2 dovessi=must+i+SUBJUNCTIVE | V2b andarci=go+there | M2 da_sola=alone:da_solo .
    story.3:
      say: M nonostante=despite il=DEFINITE vento=wind gelido=icy , | S Leo=leo | R le=she:le>her | V porta=carry | O il=DEFINITE telescopio=telescope | L2 e=and | V2 brontola=grumble | T2 di_continuo=constantly .
      clauses: 2=main
    story.4:
      say: P in=in cima=top | V guarda=look+he | Pb nel=in+DEFINITE>through telescopio=telescope | L2 e=and | V2 resta_senza_fiato=gasp | M2 per=for lo=DEFINITE stupore=amazement .
      clauses: 2=main
    story.5:
      say: T due=two ore=hour dopo=later | S Nina=nina | V vuole=want | M disperatamente=desperately | Vb tornare=return>go | P a=to casa=home , | L2 mentre=whereas | S2 Leo=leo | V2 si=REFLEXIVE rifiuta=refuse | V2b di=LINKER andarsene=leave:andarsene .
  questions:
    - Che cosa fa Leo durante la salita? | Porta il telescopio. | Canta una canzone. | Scatta fotografie.
    - Alla fine chi vuole tornare a casa? | Nina. | Leo. | Tutti e due.
