emphasis:
  title: Mettere in rilievo
  patterns:
    singling-out:
      name: Mettere in rilievo una persona o una cosa
      shape:
        - è stato S a V+re O
        - è … che V
      notes: single-out-with(è_stato_…_a) single-out-with(è_…_che)
      forms: Nina ha trovato → è stata Nina a trovare
    leading-up:
      name: Preparare il punto principale
      shape: quello che V è C
      notes: lead-up-with(quello_che) focus-last
      forms: voglio … → quello che voglio è …
  sentences:
    singling-out.1:
      say: V@single-out-with(è_stata_…_a) è=AUXILIARY stata=be+PAST | S Nina=nina | V2 a=LINKER@single-out-with(è_stata_…_a) trovare=find+INFINITIVE | O2 il=DEFINITE fossile=fossil | P2 vicino=near al=to+DEFINITE vecchio=old ponte=bridge .
      also:
        - V2 O2 P2 V S / V S V2 P2 O2
        - è stata Nina a trovare il fossile vicino al ponte vecchio.
      not: a trovare > di trovare / trovare @single-out-with(è_stata_…_a) / a trovato @verb-form-after(a,INFINITIVE)
    singling-out.2:
      say: V@single-out-with(è_…_che) è=be | S la=DEFINITE semplicità=simplicity di=of questo=this design=design | S2 che=RELATIVE@single-out-with(è_…_che) | O2 lo=it:lo | V2 rende=make:rendere | C2 così=so-degree bello=beautiful .
      clauses: 2=in-S
      not: che lo rende > chi lo rende @word-for-this-sense(che,chi) / lo rende @word-needed(che) / che lo rendere @verb-agrees
    singling-out.3:
      say: V@single-out-with(è_stata_…_a) è=AUXILIARY stata=be+PAST | S lei=you:lei+POLITE | V2 a=LINKER@single-out-with(è_stata_…_a) rassicurarmi=reassure+INFINITIVE+i | L3 quando=when-link | V3 volevo=want+i+IMPERFECT | V3b chiudere=close | O3 lo=DEFINITE studio=studio .
      clauses: 3=under-2
      also:
        - L3 V3 V3b O3 , (V-S V2) / V2 L3 V3 V3b O3 V S
        - V S , L3 V3 V3b O3 , V2
      not: è stata > ha stata @auxiliary-choice(stato,essere) / è stato @form-matches-listener / sei stata @verb-agrees
    singling-out.4:
      say: V@single-out-with(è_…_che) è=be | P a=at Tokyo=tokyo | L2 che=that-clause@single-out-with(è_…_che) | V2 abbiamo=AUXILIARY+we collaborato=collaborate+PAST | T2 per_la_prima_volta=first-time | O2 a=at un=INDEFINITE grande=large progetto=project .
      also:
        - V P L2 (T2 V2 O2 / V2 O2 T2)
        - è a Tokyo che abbiamo collaborato per la prima volta a un progetto grande.
        - è a Tokyo che per la prima volta abbiamo collaborato a un progetto grande.
        - è a Tokyo che abbiamo collaborato a un progetto grande per la prima volta.
    singling-out.5:
      say: V@single-out-with(è_…_a) è=be | S il=DEFINITE suo=his sarcasmo=sarcasm , | X@aside-after-phrase non=not le=DEFINITE sue=his critiche=criticism , | V2 a=LINKER@single-out-with(è_…_a) offendere=offend+INFINITIVE | O2 i=DEFINITE colleghi=colleague .
      also: V S V2 O2 , X / V2 O2 V S , X
    leading-up.1:
      say: S quello=that>what@lead-up-with(quello_che) | S2 che=RELATIVE | E2 mi=i:mi | V2 serve=need:servire | V è=be | C una=INDEFINITE stanza=room spaziosa=spacious con=with [ una=INDEFINITE ] buona=good ventilazione=ventilation .
      clauses: 2=in-S
      also:
        - C V S S2 E2 V2
        - V C S S2 E2 V2
        - quello che mi serve è una spaziosa stanza con una buona ventilazione.
        - quello che mi serve è una stanza spaziosa con una ventilazione buona.
      not: quello che > che @word-needed(quello) / quello @word-needed(che) / quello chi @word-for-this-sense(che,chi)
    leading-up.2:
      say: S ciò=that:ciò>what@lead-up-with(ciò_che) | O2 che=RELATIVE | V2 ammiriamo=admire+we | M2 di_più=most:di_più | P2 in=in>about Nina=nina | V è=be | C la=DEFINITE [ sua=her ] resilienza=resilience nei=in+DEFINITE momenti=moment>times-period difficili=difficult .
      clauses: 2=in-S
      also:
        - S O2 (V2 P2 M2 / P2 V2 M2) V C / C V S O2 V2 M2 P2 / P2 , S O2 V2 M2 V C
        - S O2 M2 V2 P2 V C / V C S O2 V2 M2 P2
    leading-up.3:
      say: S ciò=that:ciò>what@lead-up-with(ciò_che) | S2 che=RELATIVE | V2 preoccupa=worry-someone | O2 i=DEFINITE ricercatori=researcher | V è=be | C la=DEFINITE perdita=loss di=of biodiversità=biodiversity nei=in+DEFINITE nostri=our fiumi=river .
      clauses: 2=in-S
      also: (C V) S S2 V2 O2
      not: ciò che > ciò @word-needed(che) / ciò cui @word-for-this-sense(che,cui) / quale @lead-up-with(ciò_che)
    leading-up.4:
      say: S tutto=all quello=that@lead-up-with(tutto_quello_che) | O2 che=RELATIVE | V2 voglio=want+i | T2 dopo=after una=INDEFINITE riunione=meeting noiosa=tedious | V è=be | C una=INDEFINITE passeggiata=walk-noun rigenerante=refreshing .
      clauses: 2=in-S
      also:
        - T2 , S O2 V2 V C / S O2 V2 V C T2 / C V S O2 V2 T2
        - tutto quello che voglio dopo una noiosa riunione è una passeggiata rigenerante.
        - dopo una noiosa riunione, tutto quello che voglio è una passeggiata rigenerante.
        - S O2 , T2 , V2 V C / T2 , C V S O2 V2
        - tutto quello che voglio dopo una riunione noiosa è una rigenerante passeggiata.
        - tutto quello che voglio dopo una noiosa riunione è una rigenerante passeggiata.
      not: quello che > che @word-needed(quello) / quello @word-needed(che) / cosa @lead-up-with(tutto_quello_che)
    leading-up.5:
      say: S quello=that>what@lead-up-with(quello_che) | O2 che=RELATIVE | V2 dovrebbe=should+you+POLITE | V2b fare=do | T2 per_prima_cosa=first-adv | V è=be | V3 scollegare=unplug+INFINITIVE | O3 ogni=every elettrodomestico=appliance della=of+DEFINITE cucina=kitchen .
      clauses: 2=in-S 3=C
      also: T2 , S O2 V2 V2b V V3 O3 / S O2 (T2 V2) V2b V V3 O3 / S O2 V2 V2b V (T2 V3) O3
    story.1:
      say: T ogni=every mattina=morning | S il=DEFINITE signor_Silva=mr-silva | V scopriva=discover+IMPERFECT | L2 che=that-clause | S2 un'~=INDEFINITE altra=other piantina=seedling | V2 era=AUXILIARY+PAST_PERFECT scomparsa=disappear | P2 dal=from+DEFINITE suo=his orto=garden:l'orto .
      clauses: 2=O
    story.2:
      say: V sono=be+i | C sicuro=certain | L2 che=that-clause | V2@single-out-with(è_…_a) è=be | S2 il=DEFINITE suo=your:suo+POLITE cane=dog | V3 a=LINKER distruggere=destroy+INFINITIVE | O3 le=DEFINITE mie=my verdure=vegetable .
      clauses: 2=O 3=under-2
    story.3:
      say: S Tom=tom | V acconsentì=agree-consent+AORIST | M controvoglia=reluctantly | Vb a=LINKER passare=spend-time | Mb con=with lui=he | O una=INDEFINITE fredda=chilly notte=night | V2 a=LINKER sorvegliare=watch:sorvegliare+INFINITIVE | O2 l'~=DEFINITE orto=garden:l'orto .
    story.4:
      say: S quello=that>what | O2 che=RELATIVE | V2 videro=see+they+AORIST | T2 a=at mezzanotte=midnight | V fu=be+AORIST | C un=INDEFINITE esercito=army di=of lumache=snail | S3 che=RELATIVE | V3 marciava=march-verb+IMPERFECT | P3 verso=toward la=DEFINITE lattuga=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T il=DEFINITE giorno=day dopo=after>next | S il=DEFINITE cane=dog | V ricevette=receive+AORIST | O scuse=apology formali=formal e=and un=INDEFINITE osso=bone enorme=enormous .
  questions:
    - Chi distruggeva le verdure? | Le lumache. | I piccioni. | Il cane di Tom.
    - Che cosa ricevette il cane oltre alle scuse? | Un osso. | Una palla. | Una coperta.

whatever-happens:
  title: Qualunque cosa accada
  patterns:
    no-matter-how:
      name: Dire che la misura non conta
      shape: per quanto S sia C , S V
      notes: no-matter-with(per_quanto) verb-form-after(per_quanto,SUBJUNCTIVE)
      forms:
        - è → per quanto sia
        - sembra → per quanto sembri
    covering-every-case:
      name: Considerare ogni caso possibile
      shape:
        - qualunque cosa V , S V
        - ovunque V , S V
        - che V o no , S V
      notes: no-matter-with(qualunque) verb-form-after(qualunque,SUBJUNCTIVE) whether-or-not-with(che_…_o_no)
      forms:
        - chi → chiunque
        - dove → ovunque
        - quale → qualunque
  sentences:
    no-matter-how.1:
      say: L2 per_quanto=no-matter:per_quanto@no-matter-with(per_quanto) | V2 sia=be+SUBJUNCTIVE | C2 stanca=tired , | S Sara=sara | V è=be | T sempre=always | C garbata=tactful | M con=with i=DEFINITE [ suoi=her ] pazienti=patient .
      also:
        - L2 (V2 C2) , S V T C M / S , L2 (V2 C2) , V T C M / S V T C M , L2 (V2 C2) / L2 V2 C2 , (S M) V T C
        - L2 (S V2 C2 / C2 V2 S) , (V T C M / M V T C)
        - L2 C2 , S V T C M / S , L2 C2 , V T C M ~V2
      not: sia > essere / sarà @verb-form-after(per_quanto,SUBJUNCTIVE) / siano @verb-agrees
    no-matter-how.2:
      say: L2 per_quanto=no-matter:per_quanto+much@no-matter-with(per_quanto) | S2 [ tu=you ] | V2 possa=can+SUBJUNCTIVE | V2b adularmi=flatter+i , | X non=not | R ti=you:ti | V presterò=lend+i+FUTURE | O la=DEFINITE [ mia=my ] macchina=car .
      also: X R V O , L2 S2 V2 V2b
      not: possa > puoi / potere @verb-form-after(per_quanto,SUBJUNCTIVE) / possano @verb-agrees
    no-matter-how.3:
      say: L2 per_quanto=no-matter:per_quanto@no-matter-with(per_quanto) | T2@opener-first(per_quanto) spesso=often | V2 puliamo=clean-verb+we+SUBJUNCTIVE | O2 il=DEFINITE balcone=balcony , | S i=DEFINITE piccioni=pigeon | V tornano=return | T sempre=always .
      also:
        - L2 (T2 V2) O2 , (S V-T) / S V T , L2 (T2 V2) O2 / L2 V2 O2 T2 , S V T
        - S , L2 (T2 V2) O2 , V T / S V T , L2 V2 O2 T2
    no-matter-how.4:
      say: S un=INDEFINITE giornalista=journalist | V deve=must | Vb verificare=check:verificare | O ogni=every voce=rumor:la_voce , | L2 per_quanto=no-matter:per_quanto@no-matter-with(per_quanto) | C2@opener-first(per_quanto) plausibile=plausible | V2 [ sembri=sound-verb+SUBJUNCTIVE ] .
      also: S V Vb O , L2 V2 C2 / L2 (C2 V2) , S V Vb O
      not: sembri > sembra / sembrare @verb-form-after(per_quanto,SUBJUNCTIVE) / sembrino @verb-agrees
    no-matter-how.5:
      say: L2 per_quanto=no-matter:per_quanto@no-matter-with(per_quanto) | S2 il=DEFINITE compito=task | V2 possa=may+SUBJUNCTIVE | V2b sembrare=seem | C2 scoraggiante=daunting , | S queste=this donne=woman | O lo=it:lo | V porteranno_a_termine=finish:portare_a_termine+FUTURE .
      also:
        - L2 (C2 (S2 V2-V2b) / V2 V2b C2 S2) , S O V / S O V , L2 (S2 V2 V2b C2 / C2 (S2 V2-V2b))
        - L2 (C2 V2-V2b) , S V S2 / S V S2 , L2 (C2 V2-V2b) ~O
        - S , L2 (S2 V2 V2b C2 / C2 (S2 V2-V2b)) , O V
    covering-every-case.1:
      say: S2@opener-first(qualunque_cosa) qualunque_cosa=whatever@no-matter-with(qualunque_cosa) | V2 succeda=happen+SUBJUNCTIVE | P2 al=at+DEFINITE lavoro=work-noun , | V puoi=can+you | T sempre=always | Vb confidarti=confide | M con=with me=i:me .
      also:
        - V (T Vb) M , S2 V2 P2 / S2 V2 P2 , V Vb T M
        - V Vb T M , S2 V2 P2 / P2 , S2 V2 , V (T Vb) M
      not: succeda > succedere / succedendo @verb-form-after(qualunque_cosa,SUBJUNCTIVE) / succedano @verb-agrees
    covering-every-case.2:
      say: S2@opener-first(chiunque) chiunque=whoever@no-matter-with(chiunque) | V2 abbia=AUXILIARY+SUBJUNCTIVE progettato=design-verb+PAST | O2 questo=this ingegnoso=ingenious meccanismo=mechanism | V sapeva=know+IMPERFECT | O molto=much | M di=of>about orologi=clock .
      clauses: 2=S
      also:
        - S2 V2 O2 M V O
        - chiunque abbia progettato questo meccanismo ingegnoso sapeva molto di orologi.
      not: chiunque abbia > qualunque abbia @word-for-this-sense(chiunque,qualunque) / chiunque che abbia @word-not-needed(che) / chiunque abbiano @verb-agrees
    covering-every-case.3:
      say: V dobbiamo=must+we | Vb pagare=pay | O la=DEFINITE fattura=invoice , | L2 che=that-clause>whether@whether-or-not-with(che_…_o_no) | S2 il=DEFINITE risultato=result | E2 ci=we:ci | V2 piaccia=like+SUBJUNCTIVE | X2@whether-or-not-with(che_…_o_no) o=or no=not:no .
      also: V Vb O , L2 E2 V2 (X2 S2) / L2 (S2 E2 V2 X2 / E2 V2 (X2 S2)) , V Vb O
      not: piaccia > piace / piacere @form-needed(SUBJUNCTIVE) / piacciamo @liked-thing-is-subject(piacere)
    covering-every-case.4:
      say: P2@opener-first(ovunque) ovunque=wherever@no-matter-with(ovunque) | V2 vada=go+SUBJUNCTIVE , | S Mia=mia | V porta=carry>take | M [ con=with sé=self:sé ] | O un=INDEFINITE album_da_disegno=sketchbook e=and qualche=a-few:qualche matita=pencil .
      also:
        - (P2 V2 , S / P2 S V2 , / S , P2 V2 ,) V (M O) / S V (M O) P2 V2
        - ovunque vada, Mia porta con sé qualche matita e un album da disegno.
    covering-every-case.5:
      say: O2@opener-first(qualunque) qualunque=whichever@no-matter-with(qualunque) itinerario=itinerary | V2 scelga=choose+you+SUBJUNCTIVE , | V passerà=spend-time+you+FUTURE | O due=two notti=night | P sulla=on+DEFINITE penisola=peninsula .
      also: V (O P) , O2 V2 / O2 V2 , V P O
      not: qualunque itinerario scelga > quale itinerario scelga @word-for-this-sense(qualunque,quale) / chiunque itinerario scelga @word-for-this-sense(qualunque,chiunque) / qualunque itinerario scegliere @verb-form-after(qualunque,SUBJUNCTIVE)
    story.1:
      say: S Omar=omar | V promise=promise+AORIST | R alla=to+DEFINITE figlia=daughter | L2 che=that-clause | V2 avrebbe=AUXILIARY+he+CONDITIONAL suonato=play-music | O2 la=DEFINITE chitarra=guitar | P2 alla=at+DEFINITE sua=her festa=party , | S3 qualunque_cosa=whatever | V3 succedesse=happen+SUBJUNCTIVE+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T quel=that giorno=day , | L2 per_quanto=no-matter:per_quanto | V2 cercasse=search+he+SUBJUNCTIVE+PAST , | X non=not | V riuscì=manage+AORIST>can | Vb a=LINKER trovare=find | O la=DEFINITE chitarra=guitar .
    story.3:
      say: L2 che=that-clause>whether | S2 tu=you | V2 abbia=have+SUBJUNCTIVE | O2 uno=INDEFINITE strumento=instrument | X2@whether-or-not-with(che_…_o_no) o=or no=not:no , | S dieci=ten bambini=child | V si=REFLEXIVE aspettano=expect | O un=INDEFINITE concerto=concert .
    story.4:
      say: S lui=he | V distribuì=hand-out+AORIST | O pentole=pot e=and cucchiai=spoon di_legno=wooden , | L2 e=and | S2 il=DEFINITE concerto=concert improvvisato=spontaneous:improvvisato | V2 fu=be+AORIST | C2 un=INDEFINITE successo=success strepitoso=phenomenal .
      clauses: 2=main
    story.5:
      say: V è=be | C la=DEFINITE cosa=thing migliore=good:migliore+SUPERLATIVE | S2 che=RELATIVE | V2 sia=AUXILIARY+SUBJUNCTIVE | T2 mai=ever | V2b uscita=exit>come+out | P2 dalle=from+DEFINITE tue=your pentole=pot .
      clauses: 2=in-C
  questions:
    - Qual era il problema di Omar? | Aveva perso la chitarra. | Si era fatto male a una mano. | Aveva dimenticato le canzoni.
    - Che cosa fecero i bambini con le pentole? | Suonarono. | Cucinarono una zuppa. | Costruirono una torre.

hindsight:
  title: Col senno di poi
  patterns:
    another-present:
      name: Immaginare come un passato diverso cambierebbe il presente
      shape: se S avesse V+to , adesso S V+rebbe
      notes: mixed-condition subjunctive-for-unreal
      forms:
        - ho caricato → se avessi caricato
        - hai → adesso avresti
    deducing-the-past:
      name: Dedurre che cosa è successo
      shape:
        - S deve aver V+to
        - S non può essere V+to
        - S potrebbe aver V+to
      notes: past-deduction-with(deve_aver) possibility-with(potrebbe)
      forms:
        - ha mangiato → deve aver mangiato
        - è scaduto → non può essere scaduto
  sentences:
    another-present.1:
      say: L2 se=if | T2 ieri_sera=last-night | V2 avessi=AUXILIARY+i+SUBJUNCTIVE caricato=charge-battery+PAST | O2 il=DEFINITE telefono=phone , | T adesso=now | X non=not | V [ ci=REFLEXIVE ] saremmo=be+we+CONDITIONAL@mixed-condition | C persi=lost .
      also:
        - L2 (T2 V2-O2) , (T X-V-C) / (T X-V-C) L2 (T2 V2-O2)
        - L2 V2 T2 O2 , (T X-V-C) / (T X-V-C) L2 V2 T2 O2
      not: avessi > avrei / ho @form-needed(SUBJUNCTIVE) / fossi @auxiliary-choice(caricare,avere)
    another-present.2:
      say: L2 se=if | V2 avessi=AUXILIARY+you+SUBJUNCTIVE indossato=wear+PAST | O2 scarpe=shoe migliori=good:migliore+COMPARATIVE , | T adesso=now | X non=not | V avresti=have+you+CONDITIONAL@mixed-condition | O [ le=DEFINITE ] vesciche=blister .
      also:
        - L2 V2 O2 , X V O T / (T X-V-O) L2 V2 O2
        - L2 V2 O2 , X V T O / X V T O L2 V2 O2
        - se avessi indossato migliori scarpe, adesso non avresti le vesciche.
      not: avresti > abbia / hai / avrai @form-needed(CONDITIONAL)
    another-present.3:
      say: T oggi=today | V sarebbe=be+he+CONDITIONAL@mixed-condition | C [ un=INDEFINITE ] falegname=carpenter | L2 se=if | V2 avesse=AUXILIARY+he+SUBJUNCTIVE finito=finish+PAST | O2 l'~=DEFINITE apprendistato=apprenticeship .
      also:
        - L2 V2 O2 , (T V C / V (T C)) / V (T C) L2 V2 O2
        - T , L2 V2 O2 , V C
      not: avesse > avrebbe / ha @form-needed(SUBJUNCTIVE) / abbia @unreal-past-with(se_avesse_finito)
    another-present.4:
      say: L2 se=if | X2 non=not | V2 avessero=AUXILIARY+they+SUBJUNCTIVE sperperato=squander+PAST | O2 l'~=DEFINITE eredità=inheritance , | V avrebbero=have+they+CONDITIONAL>own-verb+they@mixed-condition | T ancora=still | O il=DEFINITE frutteto=orchard .
      also:
        - V T O L2 X2 V2 O2
        - L2 X2 V2 O2 , T V O
    another-present.5:
      say: T oggi=today | S Sara=sara | V sarebbe=be+CONDITIONAL@mixed-condition | C [ un=INDEFINITE ] medico=doctor | L2 se=if | S2 i=DEFINITE [ suoi=her ] genitori=parent | X2 non=not | V2 avessero=AUXILIARY+SUBJUNCTIVE sacrificato=sacrifice-verb+PAST | O2 [ così=so-degree ] tanto=much:tanto ?
      also:
        - S (T V C / V (T C)) L2 S2 X2 V2 O2 / L2 S2 X2 V2 O2 , ((T S) V C / S V (T C))
        - S , L2 S2 X2 V2 O2 , (T V C / V (T C)) / T , L2 S2 X2 V2 O2 , S V C
    deducing-the-past.1:
      say: S qualcuno=someone | V deve=must-deduction@past-deduction-with(deve_aver) | Vb aver=AUXILIARY mangiato=eat+PAST | O la=DEFINITE torta=cake , | L2 [ perché=because ] | V2 ci=exist+PART sono=exist | S2@existing-thing-after-verb briciole=crumb | P2 dappertutto=everywhere .
      also: S V Vb O , L2 (P2 V2) S2
      not: aver mangiato > ha mangiato @one-verb-changes / essere mangiato @auxiliary-choice(mangiare,avere) / aver mangiare @verb-form-after(aver,PARTICIPLE)
    deducing-the-past.2:
      say: S il=DEFINITE [ tuo=your ] passaporto=passport | X non=not | V può=can@past-deduction-with(non_può_essere) | Vb essere=AUXILIARY scaduto=expire+PAST , | L2 [ perché=because ] | O2 l'~=it:lo | V2 hai=AUXILIARY+you rinnovato=renew+PAST | T2 solo=only l'~=DEFINITE anno=year scorso=last-previous .
      also: S X V Vb , L2 T2 O2 V2
      not: essere scaduto > avere scaduto @auxiliary-choice(scadere,essere) / è scaduto @one-verb-changes / essere scaduta @verb-agrees-gender
    deducing-the-past.3:
      say: V potrei=may+i+CONDITIONAL@possibility-with(potrei) | Vb aver=AUXILIARY smarrito=misplace+PAST | O la=DEFINITE ricevuta=receipt | L2 mentre=while | V2 riordinavo=tidy-verb+i+IMPERFECT | O2 l'~=DEFINITE ufficio=office .
      also: L2 V2 O2 , V Vb O
      not: aver smarrito > ho smarrito @one-verb-changes / smarrito @word-needed(aver) / essere smarrito @auxiliary-choice(smarrire,avere)
    deducing-the-past.4:
      say: S i=DEFINITE termosifoni=radiator | V sono=be | C freddi=cold , | L2 quindi=so | S2 il=DEFINITE riscaldamento=heating | V2 deve=must-deduction@past-deduction-with(deve_essersi) | V2b essersi=AUXILIARY+REFLEXIVE fermato=stop+PAST | T2 durante=during la=DEFINITE notte=night .
      clauses: 2=main
      also:
        - S V C , L2 ((T2 S2) V2 V2b / T2 V2 V2b S2 / V2 V2b S2 T2)
        - S V C , S2 (L2 V2) V2b T2
    deducing-the-past.5:
      say: S gli=DEFINITE alpinisti=mountaineer | V potrebbero=may+CONDITIONAL@possibility-with(potrebbero) | Vb essere=AUXILIARY tornati_indietro=turn-back+PAST | M a_causa=because-of del=of+DEFINITE terreno=terrain difficile=difficult .
      also:
        - M , S V Vb / S , M , V Vb
        - gli alpinisti potrebbero essere tornati indietro a causa del difficile terreno.
        - a causa del difficile terreno, gli alpinisti potrebbero essere tornati indietro.
    story.1:
      say: S Mia=mia | V trovò=find+AORIST | O un=INDEFINITE mazzo=bouquet di=of violette=violet | P davanti=in-front alla=at+DEFINITE porta=door del=of+DEFINITE suo=her studio=studio , | L2 ma=but | X2 non=not | V2 c'era=exist+IMPERFECT | S2@existing-thing-after-verb nessun=none biglietto=note .
      clauses: 2=main
    story.2:
      say: S un=INDEFINITE ammiratore=admirer timido=timid | V deve=must-deduction | Vb averle=AUXILIARY+they lasciate=leave-behind+PAST | R per=for te=you:te | L2 ed=and | V2 essere=AUXILIARY scappato=run-away+PAST .
      clauses: 2=main
    story.3:
      say: L2 se=if | V2 fossi=AUXILIARY+i+SUBJUNCTIVE venuta=come+PAST | P2 al=to+DEFINITE lavoro=work-noun | T2 in_orario=on-time , | V saprei=know+i+CONDITIONAL | C3 chi=who | V3 è=be .
      clauses: 3=O
    story.4:
      say: V fecero_ipotesi=speculate+they+AORIST | T tutto=all il=DEFINITE giorno=day , | L2 finché=until | S2 Omar=omar | V2 entrò_di_corsa=rush-in+AORIST , | V3 cercando=look-for+GERUND | O3 il=DEFINITE suo=his regalo=gift per=for Sara=sara .
      clauses: 3=under-2
    story.5:
      say: V devo=must-deduction+i | Vb aver=AUXILIARY lasciato=leave-behind+PAST | P qui=here | O i=DEFINITE fiori=flower | L2 mentre=while | V2 mi=REFLEXIVE allacciavo=tie+i+IMPERFECT | O2 una=INDEFINITE scarpa=shoe>shoelace !
  questions:
    - Per chi erano in realtà i fiori? | Per Sara. | Per Mia. | Per Nina.
    - Perché, probabilmente, Omar aveva posato i fiori? | Per allacciarsi una scarpa. | Per rispondere al telefono. | Per cercare le chiavi.

saying-it-briefly:
  title: In poche parole
  patterns:
    act-after-act:
      name: Legare in breve un'azione alla successiva
      shape:
        - V+to O , S V
        - avendo V+to O , S V
      notes: after-with(avendo) shared-subject verb-agrees-with-object
      forms:
        - ha vagliato la pagina → vagliata la pagina
        - abbiamo ristrutturato → avendo ristrutturato
        - sono cresciuta → essendo cresciuta
    accompanying-circumstance:
      name: Aggiungere ciò che accade nello stesso momento
      shape:
        - S V , V+ndo O
        - S V con …
      notes: accompanying-with(-ndo) accompanying-with(con) shared-subject
      forms:
        - stringere → stringendo
        - brontolare → brontolando
  sentences:
    act-after-act.1:
      say: V2 vagliata=scrutinize+PARTICIPLE@verb-agrees-with-object | O2 ogni=every pagina=page del=of+DEFINITE contratto=contract , | S la=DEFINITE signora_Novak=ms-novak | O [ l'~=it:lo ] | V ha=AUXILIARY | T finalmente=finally | Vb firmato=sign+PAST .
      also:
        - V2 O2 , ((S T) O V Vb / S O V Vb T) / S , V2 O2 , (T O V Vb / O V (T Vb))
        - S O V T Vb , V2 O2
      not: vagliata > vagliato / vagliate @verb-agrees-with-object / vagliare @form-needed(PARTICIPLE)
    act-after-act.2:
      say: V2 [ essendo=AUXILIARY+GERUND@shared-subject ] cresciuta=grow-up+PAST | P2 in=in Canada=canada , | V sono=be+i | C abituata=accustomed | M a=to inverni=winter lunghi=long e=and freddi=cold .
      also:
        - V C M , V2 P2
        - essendo cresciuta in Canada, sono abituata a inverni freddi e lunghi.
        - essendo cresciuta in Canada, sono abituata a lunghi e freddi inverni.
        - essendo cresciuta in Canada, sono abituata a lunghi inverni freddi.
        - essendo cresciuta in Canada, sono abituata a freddi e lunghi inverni.
        - sono abituata a inverni freddi e lunghi, essendo cresciuta in Canada.
        - sono abituata a lunghi e freddi inverni, essendo cresciuta in Canada.
      not: essendo cresciuta > avendo cresciuta @auxiliary-choice(crescere,essere) / essendo cresciuto @form-matches-speaker / essere cresciuta @form-needed(GERUND)
    act-after-act.3:
      say: V2 avendo=AUXILIARY+GERUND@shared-subject ristrutturato=renovate+PAST | O2 la=DEFINITE cucina=kitchen , | X non=not | V avevamo=have+we+IMPERFECT | T [ più=more>remain ] | O soldi=money | M per=for [ i=DEFINITE ] mobili=furniture nuovi=new .
      also:
        - X V T O M , V2 O2
        - avendo ristrutturato la cucina, non avevamo più soldi per i nuovi mobili.
        - avendo ristrutturato la cucina, non avevamo più i soldi per mobili nuovi.
        - non avevamo più soldi per i nuovi mobili, avendo ristrutturato la cucina.
        - avendo ristrutturato la cucina, non avevamo più i soldi per nuovi mobili.
      not: avendo ristrutturato > essendo ristrutturato @auxiliary-choice(ristrutturare,avere) / avendo ristrutturare @verb-form-after(avendo,PARTICIPLE) / avere ristrutturato @form-needed(GERUND)
    act-after-act.4:
      say: V2 raccolti=collect:raccogliere+PARTICIPLE@verb-agrees-with-object | O2 abbastanza=enough esemplari=specimen , | S le=DEFINITE ricercatrici=researcher:la_ricercatrice | V sono=AUXILIARY tornate=return+PAST | P in=in>to laboratorio=laboratory .
      also:
        - S , V2 O2 , V P
        - S V P , V2 O2
      not: raccolti > raccolte / raccolta @verb-agrees-with-object / raccogliere @form-needed(PARTICIPLE)
    act-after-act.5:
      say: V2 [ essendo=AUXILIARY+GERUND@shared-subject stato=PASSIVE ] truffato=cheat-swindle | T2 una_volta=once , | T adesso=now | S Tom=tom | V è=be | C diffidente=wary | M verso=toward [ le=DEFINITE ] offerte=offer-noun insolitamente=unusually convenienti=cheap:conveniente .
      also:
        - V2 T2 , S (T V) C M / S , V2 T2 , (T V) C M / (T S) V C M , V2 T2
        - T S , V2 T2 , V C M / T , V2 T2 , S V C M
    accompanying-circumstance.1:
      say: S Leo=leo | V correva=run+IMPERFECT | P lungo=along la=DEFINITE banchina=platform , | V2 stringendo=clutch+GERUND@accompanying-with(stringendo) | O2 il=DEFINITE biglietto=ticket | P2 in=in [ una=one ] mano=hand .
      also: S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
      not: stringendo > stringere / di stringere @form-needed(GERUND) / stringando @form-of-word(stringere,stringendo)
    accompanying-circumstance.2:
      say: V aspettavamo=wait+we+IMPERFECT | O l'~=DEFINITE ultimo=last autobus=bus | M [ con=with@accompanying-with(con) ] le=DEFINITE dita=finger+PLURAL intorpidite=numb | Mb dal=by+DEFINITE>because-of freddo=cold-noun .
      also: M Mb , V O
      not: intorpidite > intorpiditi / intorpidita / intorpidito @adjective-agrees
    accompanying-circumstance.3:
      say: S i=DEFINITE due=two anziani=elderly amici=friend | V sedevano=sit:sedere+IMPERFECT | P in=in giardino=garden , | V2 rievocando=reminisce+GERUND@accompanying-with(rievocando) | O2 la=DEFINITE [ loro=their ] giovinezza=youth .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P V S , V2 O2
        - i due amici anziani sedevano in giardino, rievocando la loro giovinezza.
        - P S V , V2 O2
        - rievocando la loro giovinezza, i due amici anziani sedevano in giardino.
      not: rievocando > rievocandi @word-never-changes(rievocando) / rievocare / rievocati @form-needed(GERUND)
    accompanying-circumstance.4:
      say: X non=not | V riesco=manage+i>can+i | Vb a=LINKER concentrarmi=concentrate | O sul=on+DEFINITE lavoro=work-noun | M con=with@accompanying-with(con) le=DEFINITE macchine=car | S2 che=RELATIVE | V2 suonano_il_clacson=honk | P2 sotto=under>outside-of la=DEFINITE [ mia=my ] finestra=window .
      clauses: 2=in-M
      also:
        - M S2 V2 P2 , X V Vb O
        - X V Vb O M S2 P2 V2
    accompanying-circumstance.5:
      say: S i=DEFINITE passeggeri=passenger | V sono=AUXILIARY scesi=descend>leave | P dal=from+DEFINITE treno=train soffocante=stuffy , | V2 brontolando=grumble+GERUND@accompanying-with(brontolando) | M2 per=for>about il=DEFINITE lungo=long ritardo=delay .
      also:
        - V2 M2 , S V P / S , V2 M2 , V P
        - i passeggeri sono scesi dal soffocante treno, brontolando per il lungo ritardo.
      not: brontolando > brontolare / brontolati @form-needed(GERUND) / in brontolando @word-not-needed(in)
    story.1:
      say: V2 chiuso=close+PARTICIPLE | O2 il=DEFINITE ristorante=restaurant | T2 per=for la=DEFINITE notte=night , | S Tom=tom | V sentì=hear+AORIST | O qualcosa=something | V3 frusciare=rustle+INFINITIVE | P3 tra=among le=DEFINITE scatole=box .
      clauses: 3=C
    story.2:
      say: V avanzò_furtivo=creep+he+AORIST | P verso=toward il=DEFINITE rumore=noise , | M con=with il=DEFINITE cuore=heart | S2 che=RELATIVE | V2 martellava=pound-beat+IMPERFECT | Mb e=and una=INDEFINITE padella=frying-pan | Pb in=in mano=hand .
      clauses: 2=in-M
    story.3:
      say: M invece_di=instead-of un=INDEFINITE ladro=thief | V trovò=find+he+AORIST | O un=INDEFINITE gattino=kitten randagio=stray | S2 che=RELATIVE | V2 rosicchiava=gnaw+IMPERFECT | O2 un=INDEFINITE pezzo=piece di=of pane=bread .
      clauses: 2=in-O
    story.4:
      say: V2 mangiato=eat+PARTICIPLE | O2 il=DEFINITE pesce=fish migliore=good:migliore+SUPERLATIVE di=of Tom=tom , | S il=DEFINITE piccolo=small ospite=guest | V si=REFLEXIVE addormentò=fall-asleep+AORIST | P nel=in+DEFINITE suo=his cappello=hat .
    story.5:
      say: T adesso=now | S il=DEFINITE minuscolo=tiny buongustaio=gourmet | V cena=dine | P lì=there | Tb ogni=every sera=evening | L2 e=and | X2 non=not | V2 ha=AUXILIARY | T2 mai=never | V2b pagato=pay+PAST | O2 un=INDEFINITE conto=bill .
      clauses: 2=main
  questions:
    - Chi faceva quel rumore? | Un gattino. | Un ladro. | Un riccio.
    - Dove si addormentò l'ospite? | Nel cappello di Tom. | In una scatola. | Nella padella.

reports:
  title: Relazioni e rapporti
  patterns:
    naming-an-action:
      name: Parlare di un'azione come di una cosa
      shape: la S+zione di … V O
      notes: action-as-noun-with(-zione) contraction(di,il)
      forms:
        - demolire il teatro → la demolizione del teatro
        - restaurare → il restauro
        - scoprire → la scoperta
    formal-links:
      name: Collegare le idee in modo formale
      shape:
        - in considerazione di M , S V
        - S V in merito a M
      notes: formal-link-with(in_considerazione_di) formal-link-with(in_merito_a)
      forms:
        - a causa di, in termini di
        - in merito a, in conformità a
  sentences:
    naming-an-action.1:
      say: S il=DEFINITE restauro=restoration@action-as-noun-with(il_restauro) del=of+DEFINITE vecchio=old ponte=bridge | V richiederà=take-time+FUTURE | O almeno=at-least due=two anni=year .
      also:
        - il restauro del ponte vecchio richiederà almeno due anni.
        - il restauro del vecchio ponte richiederà due anni almeno.
      not: restauro del > restauro il @word-needed(di) / restaurando del / restaurato del @action-as-noun-with(il_restauro)
    naming-an-action.2:
      say: S la=DEFINITE demolizione=demolition@action-as-noun-with(-zione) del=of+DEFINITE teatro=theater | V ha=AUXILIARY provocato=provoke+PAST | O un'~=INDEFINITE ondata=wave:l'ondata di=of reclami=complaint [ da_parte=from:da_parte_di ] dei=of+DEFINITE residenti=resident .
      not: la demolizione > il demolizione @noun-gender(demolizione,FEMININE) / la demolire / la demolendo @action-as-noun-with(-zione)
    naming-an-action.3:
      say: S l'~=DEFINITE ispezione=inspection@action-as-noun-with(-zione) regolare=regular delle=of+DEFINITE attrezzature=equipment | V riduce=reduce | M sensibilmente=substantially | O la=DEFINITE probabilità=likelihood di=of [ un=INDEFINITE ] incidente=accident .
      also: S V O M
    naming-an-action.4:
      say: S la=DEFINITE nostra=our collaborazione=collaboration@action-as-noun-with(-zione) con=with l'~=DEFINITE università=university | V ha=AUXILIARY portato=lead-to+PAST | O alla=to+DEFINITE scoperta=discovery di=of una=INDEFINITE nuova=new specie=species .
      also: la nostra collaborazione con l'università ha portato alla scoperta di una specie nuova.
      not: scoperta di > scoperta @word-needed(di) / scoprire di / scoprendo di @action-as-noun-with(la_scoperta)
    naming-an-action.5:
      say: S la=DEFINITE sospensione=suspension@action-as-noun-with(la_sospensione) del=of+DEFINITE servizio=service-transport [ di=of ] traghetti=ferry | V ha=AUXILIARY lasciato=leave-in-state+PAST | O diversi=several villaggi=village | C@complement-after-object completamente=completely isolati=isolated .
      also:
        - S V C O
        - la sospensione del servizio di traghetti ha lasciato diversi villaggi isolati completamente.
    formal-links.1:
      say: M in_considerazione=in-view-of@formal-link-with(in_considerazione_di) dei=of+DEFINITE danni=damage strutturali=structural , | S la=DEFINITE biblioteca=library | V rimarrà=remain+FUTURE | C chiusa=closed | T a_tempo_indeterminato=indefinitely .
      also: S V C T M / S , M , V C T
      not: dei > i / ai / dai @fixed-expression(in_considerazione_di)
    formal-links.2:
      say: R [ le=you:le+POLITE ] | V scrivo=write+i | M in_merito=with-regard-to@formal-link-with(in_merito_a) alla=to+DEFINITE fattura=invoice | O2 che=RELATIVE | V2 ha=AUXILIARY+you+POLITE inviato=send:inviare+PAST | T2 la=DEFINITE settimana=week scorsa=last-previous .
      clauses: 2=in-M
      also:
        - le scrivo in merito alla fattura che ha inviato la scorsa settimana.
        - R V M O2 T2 V2
      not: alla > la / della / sulla @fixed-expression(in_merito_a)
    formal-links.3:
      say: M a_causa=owing-to@formal-link-with(a_causa_di) di=of un=INDEFINITE guasto=malfunction tecnico=technical , | V abbiamo=AUXILIARY+we dovuto=must+PAST | Vb rimandare=postpone | O il=DEFINITE suo=your:suo+POLITE appuntamento=appointment .
      also:
        - V Vb O M
        - V , M , Vb O
      not: a_causa di > a_causa / a_causa da @fixed-expression(a_causa_di) / perché di @word-for-this-sense(a_causa_di,perché)
    formal-links.4:
      say: M in_conformità=in-accordance-with@formal-link-with(in_conformità_a) alle=to+DEFINITE nuove=new regole=rule , | S tutti=all i=DEFINITE richiedenti=applicant | V devono=must | Vb soddisfare=meet-satisfy | O gli=DEFINITE stessi=same criteri=criterion .
      also:
        - S V Vb O , M / S , M , V Vb O
        - in conformità alle regole nuove, tutti i richiedenti devono soddisfare gli stessi criteri.
        - in conformità alle nuove regole, i richiedenti devono tutti soddisfare gli stessi criteri.
        - in conformità alle nuove regole, i richiedenti devono soddisfare tutti gli stessi criteri.
    formal-links.5:
      say: M in_termini=in-terms-of@formal-link-with(in_termini_di) di=of costi=cost-noun , | S la=DEFINITE differenza=difference | Mb@word-after-noun(tra_le_due_opzioni) tra=between le=DEFINITE due=two opzioni=option | V è=be | C trascurabile=negligible .
      also:
        - S Mb V C M / S (M Mb) V C / M , Mb S V C
        - S Mb V , M , C / Mb , S M V C
        - la differenza di costi tra le due opzioni è trascurabile.
    story.1:
      say: S la=DEFINITE relazione=report di=of Nina=nina | V mostrava=show+IMPERFECT | L2 che=that-clause | S2 la=DEFINITE rimozione=removal della=of+DEFINITE vegetazione=vegetation spontanea=spontaneous>wild | V2 era=be+IMPERFECT | C2 dannosa=detrimental | M2 per=for le=DEFINITE api=bee della=of+DEFINITE città=town .
      clauses: 2=O
    story.2:
      say: M in_considerazione=in-view-of di=of questi=this risultati=result , | V consiglio=recommend+i | V2 di=LINKER creare=create+INFINITIVE | O2 un=INDEFINITE prato=meadow | P3 dove=where-link | S3 i=DEFINITE fiori_di_campo=wildflower | V3 possano=can+SUBJUNCTIVE | V3b prosperare=flourish .
      clauses: 2=O 3=in-O2
    story.3:
      say: M a_causa=owing-to dei=of+DEFINITE vincoli=constraint finanziari=financial , | S il=DEFINITE comune=town:il_comune | V poté=can+AORIST | X solo=only | Vb offrire=offer | O un=INDEFINITE premio=prize per=for il=DEFINITE giardino=garden con=with più=more>most api=bee .
    story.4:
      say: T dopo=after un'~=INDEFINITE ispezione=inspection metodica=methodical di=of quaranta=forty giardini=garden , | S i=DEFINITE giudici=judge-contest | V annunciarono=announce+AORIST | O la=DEFINITE loro=their decisione=decision .
    story.5:
      say: S il=DEFINITE vincitore=winner | V fu=be+AORIST | C Omar=omar , | S2 che=RELATIVE | T2 da=since aprile=april | V2 aveva=AUXILIARY+PAST_PERFECT | X2 semplicemente=simply | V2b dimenticato=forget | V2c di=LINKER tagliare=cut | O2 l'~=DEFINITE erba=grass .
      clauses: 2=in-C
  questions:
    - Perché il comune non creò un prato? | Mancavano i soldi. | Mancava il terreno. | Dubitava della relazione.
    - Perché vinse Omar? | Non aveva tagliato l'erba. | Aveva piantato delle rose. | Aveva comprato delle api.

careful-claims:
  title: Affermazioni prudenti
  patterns:
    tendencies-and-appearances:
      name: Descrivere tendenze e apparenze
      shape:
        - S tende a Vb
        - S sembra Vb
      notes: tendency-with(tendere_a) seeming-with(sembrare)
    partial-denial:
      name: Negare solo una parte di un'idea
      shape:
        - S non V necessariamente C
        - non è che S sia C
        - non tutto V C
      notes: partial-denial-with(non_necessariamente) partial-denial-with(non_è_che)
      forms:
        - sempre → non sempre
        - del tutto → non del tutto
  sentences:
    tendencies-and-appearances.1:
      say: S le=DEFINITE persone=person>people con=with [ un=INDEFINITE ] lavoro=job sedentario=sedentary | V tendono=tend@tendency-with(tendere_a) | Vb a=LINKER soffrire=suffer | M di=of mal_di_schiena=pain:il_male+back-body e=and stanchezza=fatigue .
      also: le persone con un lavoro sedentario tendono a soffrire di stanchezza e mal di schiena.
      not: a soffrire > soffrire / per soffrire @verb-takes-preposition(tendere,a) / a soffrono @one-verb-changes
    tendencies-and-appearances.2:
      say: S la=DEFINITE nuova=new medicina=medicine | V sembra=seem@seeming-with(sembrare) | Vb alleviare=alleviate | O il=DEFINITE dolore=pain | L2 senza=without | V2 [ causare=cause+INFINITIVE ] | O2 gravi=serious:grave effetti_collaterali=side-effect .
      also:
        - la nuova medicina sembra alleviare il dolore senza causare effetti collaterali gravi.
        - la medicina nuova sembra alleviare il dolore senza causare gravi effetti collaterali.
        - la medicina nuova sembra alleviare il dolore senza causare effetti collaterali gravi.
        - L2 V2 O2 , S V Vb O
      not: alleviare > di alleviare @word-not-needed(di) / allevia / alleviando @verb-form-after(sembrare,INFINITIVE)
    tendencies-and-appearances.3:
      say: V tendo=tend+i@tendency-with(tendere_a) | Vb a=LINKER fidarmi=trust | O del=of+DEFINITE mio=my intuito=intuition | L2 quando=when-link | V2 devo=must+i | V2b decidere=decide | M2 in_fretta=quickly .
      also: L2 V2 V2b M2 , V Vb O
      not: a fidarmi > di fidarmi / fidarmi @verb-takes-preposition(tendere,a) / a fidare @reflexive-verb(mi)
    tendencies-and-appearances.4:
      say: S questo=this quadro=painting | V sembra=seem@seeming-with(sembrare) | Vb raffigurare=portray | O una=INDEFINITE famiglia=family di=of contadini=peasant | S2 che=RELATIVE | V2 torna=return | P2 dai=from+DEFINITE campi=field .
      clauses: 2=in-O
    tendencies-and-appearances.5:
      say: S gli=DEFINITE studenti=student | V tendono=tend>likely@tendency-with(tendere_a) | M di_più=more:di_più | Vb a=LINKER fantasticare=daydream | L2 quando=when-link | S2 le=DEFINITE lezioni=lesson | V2 sono=be | C2 lunghe=long e=and monotone=monotonous .
      also:
        - L2 S2 V2 C2 , S V (M Vb) / S V Vb M L2 S2 V2 C2 / S , L2 S2 V2 C2 , V (M Vb)
        - gli studenti tendono di più a fantasticare quando le lezioni sono monotone e lunghe.
        - quando le lezioni sono monotone e lunghe, gli studenti tendono di più a fantasticare.
        - gli studenti tendono a fantasticare di più quando le lezioni sono monotone e lunghe.
    partial-denial.1:
      say: S i=DEFINITE materiali=material costosi=expensive | X non=not | V sono=be | Xb necessariamente=necessarily@partial-denial-with(non_necessariamente) | C più=more resistenti=durable | M di=than:di quelli=that economici=cheap .
      also: S X Xb V C M / X Xb S V C M
      not: necessariamente > necessario / necessari @adverb-with(-mente) / di necessariamente @word-not-needed(di)
    partial-denial.2:
      say: "X non=not | V è=be@partial-denial-with(non_è_che) | L2 che=that-clause | S2 [ io=i ] | V2 sia=be+SUBJUNCTIVE | C2 cinica=cynical : | V3 ho=have+i | X3 solo=only>simply | V3b bisogno=need | O3 di=of prove=evidence credibili=credible ."
      clauses: 2=S 3=main
      also:
        - "X V L2 S2 V2 C2 : V3 V3b X3 O3"
        - "X L2 S2 V2 C2 : V3 (X3 V3b) O3 ~V"
      not: che io sia > io sia @word-needed(che) / che io essere @verb-form-after(non_è_che,SUBJUNCTIVE) / di io sia @fixed-expression(non_è_che)
    partial-denial.3:
      say: X@negation-before-denied non=not@partial-denial-with(non_tutto) | S tutto=everything ciò=that:ciò | O2 che=RELATIVE | S2 un'~=INDEFINITE azienda=company | V2 può=can | V2b fare=do | M2 legalmente=legally | V@verb-after-subject è=be | C etico=ethical .
      clauses: 2=in-S
      also: X S O2 (S2 V2 M2 / (S2 M2) V2) V2b V C
      not: non tutto > no tutto @word-for-this-sense(non,no) / non ogni @word-for-this-sense(tutto,ogni) / tutto non @negation-before-denied
    partial-denial.4:
      say: X non=not | V siamo=be+we | M@detail-before-description del_tutto=entirely@partial-denial-with(non_del_tutto) | C convinti=convinced | L2 [ che=that-clause ] | S2 i=DEFINITE vantaggi=advantage | V2 superino=outweigh+SUBJUNCTIVE@subjunctive-for-unreal | O2 gli=DEFINITE svantaggi=drawback .
      clauses: 2=O
      also: X V C M L2 S2 V2 O2
    partial-denial.5:
      say: S gli=DEFINITE esperti=expert più=more>most competenti=knowledgeable | X non=not | V sono=be | T sempre=always@partial-denial-with(non_sempre) | C i=DEFINITE migliori=good:migliore+SUPERLATIVE insegnanti=teacher .
      also:
        - S X T V C / X T S V C
        - i più competenti esperti non sono sempre gli insegnanti migliori.
    story.1:
      say: M un_po'=a-little in_apprensione=apprehensive , | S Leo=leo | V chiese=ask-request+AORIST | R a=to Sara=sara | O un=INDEFINITE parere=opinion sincero=candid sul=about+DEFINITE primo=first capitolo=chapter del=of+DEFINITE suo=his romanzo=novel .
    story.2:
      say: X non=not | V è=be | L2 che=that-clause | S2 il=DEFINITE capitolo=chapter | V2 sia=be+SUBJUNCTIVE | C2 brutto=bad:brutto , | L3 ma=but | S3 la=DEFINITE tua=your protagonista=heroine | V3 tende=tend | V3b a=LINKER essere=be | C3 terribilmente=terribly sarcastica=sarcastic .
      clauses: 2=S 3=main
    story.3:
      say: X non=not | V è=be | Xb necessariamente=necessarily | C un=INDEFINITE difetto=flaw , | L2 visto_che=because:visto_che | T2 ogni=every giorno=day | V2 salva=save+she | X2 anche=also | O2 delle=INDEFINITE+PLURAL vite=life .
    story.4:
      say: S Sara=sara | V continuò=continue+AORIST | Vb a=LINKER leggere=read | L2 e=and | V2 scoprì=discover+AORIST | L3 che=that-clause | S3 la=DEFINITE protagonista=heroine | V3 aveva=have+IMPERFECT | O3 un=INDEFINITE marito=husband smemorato=forgetful con=with una=INDEFINITE chitarra=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X a_pensarci_bene=on-reflection , | V sembra=seem+she | C una=INDEFINITE donna=woman molto=very perspicace=perceptive , con=with una=INDEFINITE pazienza=patience immensa=immense .
  questions:
    - Che cosa critica Sara all'inizio? | Il sarcasmo della protagonista. | La lentezza della trama. | Le lunghe descrizioni.
    - Perché Sara cambia idea? | Si riconosce nel personaggio. | Leo riscrive il capitolo. | Omar loda il libro.

negotiating:
  title: Trattative
  patterns:
    setting-terms:
      name: Fissare le condizioni di un accordo
      shape:
        - S V a condizione che S V
        - S V a patto che S V
      notes: provided-with(a_condizione_che) verb-form-after(a_patto_che,SUBJUNCTIVE)
      forms:
        - ripara → a condizione che ripari
        - rispettano → a patto che rispettino
    taking-precautions:
      name: Premunirsi contro gli imprevisti
      shape:
        - V O nel caso S V
        - S V , altrimenti S V
      notes: in-case-with(nel_caso) verb-form-after(nel_caso,SUBJUNCTIVE) otherwise-with(altrimenti)
      forms: vogliono → nel caso vogliano
  sentences:
    setting-terms.1:
      say: V firmeremo=sign+we+FUTURE | O il=DEFINITE contratto=contract | L2 a_condizione_che=on-condition-that@provided-with(a_condizione_che) | S2 [ lei=you:lei+POLITE ] | V2 ripari=repair+SUBJUNCTIVE | O2 le=DEFINITE tubature=plumbing .
      also: L2 S2 V2 O2 , V O
      not: ripari > ripara / riparerà / riparare @verb-form-after(a_condizione_che,SUBJUNCTIVE)
    setting-terms.2:
      say: V scambierò=swap+i+FUTURE | O il=DEFINITE turno=shift | M con=with te=you:te , | L2 a_patto_che=provided-that@provided-with(a_patto_che) | S2 [ tu=you ] | V2 avverta=warn+SUBJUNCTIVE>tell | T2 prima=beforehand:prima | O2 la=DEFINITE responsabile=manager:la_responsabile .
      also: V (O M) , L2 (S2 V2 (T2 O2) / (S2 T2) V2 O2) / L2 S2 V2 (T2 O2) , V (O M)
      not: avverta > avverti / avvertirai / avvertire @verb-form-after(a_patto_che,SUBJUNCTIVE)
    setting-terms.3:
      say: S i=DEFINITE visitatori=visitor | V possono=may-allowed | Vb entrare=enter | P nel=in+DEFINITE laboratorio=laboratory | L2 a_condizione_che=on-condition-that@provided-with(a_condizione_che) | V2 rispettino=comply+they+SUBJUNCTIVE | O2 le=DEFINITE norme=rule:la_norma di=of sicurezza=safety .
      also: L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P
      not: rispettino > rispettano / rispettare @verb-form-after(a_condizione_che,SUBJUNCTIVE) / rispettando @form-needed(SUBJUNCTIVE)
    setting-terms.4:
      say: V ha=AUXILIARY+she lasciato_in_eredità=bequeath+PAST | O la=DEFINITE [ sua=her ] casa=house | R al=to+DEFINITE comune=town:il_comune , | L2 a_condizione_che=on-condition-that@provided-with(a_condizione_che) | V2 diventasse=become+SUBJUNCTIVE+PAST | C2 una=INDEFINITE biblioteca=library .
      also: V R O , L2 V2 C2 / L2 V2 C2 , V (O R)
    setting-terms.5:
      say: S la=DEFINITE banca=bank | V finanzierà=finance-verb+FUTURE | O il=DEFINITE progetto=project , | L2 a_patto_che=provided-that@provided-with(a_patto_che) | O2 lo=it:lo | V2 supervisioni=oversee+SUBJUNCTIVE | S2@new-subject-last un=INDEFINITE ingegnere=engineer esperto=experienced .
      also:
        - S V O , L2 S2 O2 V2 / L2 (S2 O2-V2) , S V O
        - la banca finanzierà il progetto, a patto che un esperto ingegnere lo supervisioni.
        - la banca finanzierà il progetto, a patto che lo supervisioni un esperto ingegnere.
        - a patto che un ingegnere esperto supervisioni il progetto, la banca lo finanzierà.
    taking-precautions.1:
      say: V conservi=keep+IMPERATIVE+POLITE | O una=INDEFINITE copia=copy dell'~=of+DEFINITE accordo=agreement , | L2 nel_caso=in-case@in-case-with(nel_caso) | S2 l'~=DEFINITE appaltatore=contractor | V2 cambi=change-mind+SUBJUNCTIVE idea=change-mind+PART .
      also:
        - L2 S2 V2 , V O
        - V O , L2 V2 S2
      not: cambi > cambia / cambierà / cambiare @verb-form-after(nel_caso,SUBJUNCTIVE)
    taking-precautions.2:
      say: V dobbiamo=must+we | Vb confermare=confirm | O la=DEFINITE prenotazione=booking | T oggi=today , | L2 altrimenti=otherwise@otherwise-with(altrimenti) | V2 perderemo=forfeit+we+FUTURE | O2 la=DEFINITE caparra=deposit .
      clauses: 2=main
      also: (T V-Vb) O , L2 V2 O2
      not: altrimenti > altro @word-for-this-sense(altrimenti,altro) / altrimenti che @word-not-needed(che) / a_meno_che @word-for-this-sense(altrimenti,a_meno_che)
    taking-precautions.3:
      say: V ho=AUXILIARY+i portato=bring+PAST | O alcuni=a-few campioni=sample , | L2 nel_caso=in-case@in-case-with(nel_caso) | S2 i=DEFINITE clienti=client | V2 vogliano=want+SUBJUNCTIVE | V2b confrontare=compare | O2 i=DEFINITE colori=color .
      also: L2 S2 V2 V2b O2 , V O
      not: vogliano > vogliono / vorrebbero / volere @verb-form-after(nel_caso,SUBJUNCTIVE)
    taking-precautions.4:
      say: P in=in questo=this mercato=market | V devi=must+you | Vb contrattare=haggle , | L2 altrimenti=otherwise@otherwise-with(altrimenti) | V2 pagherai=pay+you+FUTURE | O2 il_doppio=twice:il_doppio+much .
      clauses: 2=main
      also: V Vb P , L2 V2 O2
    taking-precautions.5:
      say: X [ per_favore=please ] , | V formulate=formulate+IMPERATIVE+PLURAL | M chiaramente=clearly | O le=DEFINITE vostre=your:vostro esigenze=requirement , | L2 altrimenti=otherwise@otherwise-with(altrimenti) | V2 ci=exist+PART saranno=exist+FUTURE | S2@existing-thing-after-verb malintesi=misunderstanding | T2 [ fin=EMPHASIS ] dal=from+DEFINITE principio=outset .
      clauses: 2=main
      also: (X , V (M O) / V (M O) , X / V X (M O)) , L2 (V2 (S2 T2) / T2 V2 S2)
    story.1:
      say: S Mia=mia | V voleva=want+IMPERFECT | Vb affittare=rent-verb | O il=DEFINITE laboratorio=workshop vuoto=empty del=of+DEFINITE signor_Silva=mr-silva , | L2 ma=but | V2 temeva=fear-verb+IMPERFECT | L3 che=that-clause | S3 il=DEFINITE prezzo=price | V3 fosse=be+SUBJUNCTIVE+PAST | C3 proibitivo=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V preparò=prepare+she+AORIST | O un=INDEFINITE discorso=speech elaborato=elaborate , | L2 nel_caso=in-case | V2 dovesse=must+SUBJUNCTIVE+PAST | V2b contrattare=haggle | M2 con=with lui=he .
    story.3:
      say: V può=may-allowed+you+POLITE | Vb usarlo=use+it | M gratis=for-free , | L2 a_condizione_che=on-condition-that | T2 la=DEFINITE>on domenica=sunday | V2 prenda=take+SUBJUNCTIVE>drink+you | O2 il=DEFINITE tè=tea | M2 con=with me=i:me .
    story.4:
      say: V deve=must+you+POLITE | Vb lasciarmi=let+i | Vc portare=bring | O la=DEFINITE torta=cake , | L2 altrimenti=otherwise | X2 non=not | V2 posso=can+i | V2b accettare=accept | O2 la=DEFINITE sua=your:suo+POLITE offerta=offer-noun .
      clauses: 2=main
    story.5:
      say: S il=DEFINITE loro=their tè=tea della=of+DEFINITE domenica=sunday | V diventò=become+AORIST | C l'~=DEFINITE unico=only-adj appuntamento=appointment | P2 a=at cui=RELATIVE | S2 Mia=mia | X2 non=not | V2 arrivava=arrive+IMPERFECT>be | T2 mai=never | C2 in_ritardo=late .
      clauses: 2=in-C
  questions:
    - Che cosa vuole in cambio il signor Silva? | Compagnia la domenica. | Aiuto in giardino. | Un piccolo affitto.
    - Su che cosa insiste Mia? | Vuole portare la torta. | Vuole dipingere le pareti. | Vuole firmare un contratto.

drama:
  title: Colpi di scena
  patterns:
    instant-succession:
      name: Un fatto subito dopo l'altro
      shape:
        - non appena S V , S V
        - S aveva appena V+to quando S V
      notes: as-soon-as-with(non_appena) empty-negative(non_appena) earlier-past-with(aveva_appena)
    not-until-then:
      name: Sottolineare quanto tardi accade qualcosa
      shape:
        - solo dopo … S V
        - solo quando S V , S V
      notes: only-after-with(solo_dopo) only-after-with(solo_quando)
  sentences:
    instant-succession.1:
      say: L2 [ non=PARTICLE ] appena=no-sooner@as-soon-as-with(non_appena) | V2 siamo=AUXILIARY+we saliti=climb+PAST | P2 sulla=on+DEFINITE canoa=canoe , | S [ questa=this>it ] | V ha=AUXILIARY cominciato=begin+PAST | Vb ad=LINKER affondare=sink-verb .
      also: V Vb L2 V2 P2
      not: non appena > appena non @word-before-word(non,appena) / non presto @fixed-expression(non_appena) / non appena di @word-not-needed(di)
    instant-succession.2:
      say: L2 [ non=PARTICLE ] appena=no-sooner@as-soon-as-with(non_appena) | S2 il=DEFINITE temporale=storm | V2 ha=AUXILIARY raggiunto=reach+PAST | O2 la=DEFINITE città=town , | S le=DEFINITE luci=light-lamp | V hanno=AUXILIARY cominciato=begin+PAST | Vb a=LINKER tremolare=flicker .
      also: S V Vb L2 S2 V2 O2 / S , L2 S2 V2 O2 , V Vb
      not: non appena > no appena / non prima / appena non @fixed-expression(non_appena)
    instant-succession.3:
      say: V avevo=AUXILIARY+i+PAST_PERFECT | T appena=hardly@as-soon-as-with(appena_…_quando) | Vb aperto=open | O il=DEFINITE cancello=gate | L2 quando=when-link | S2 un'~=INDEFINITE oca=goose feroce=ferocious | O2 mi=i:mi | V2 ha=AUXILIARY attaccato=attack+PAST .
      also:
        - V T Vb O L2 O2 V2 S2 / L2 S2 O2 V2 , V T Vb O
        - appena ho aperto il cancello, un'oca feroce mi ha attaccato.
        - appena ho aperto il cancello, mi ha attaccato un'oca feroce.
        - un'oca feroce mi ha attaccato appena ho aperto il cancello.
      not: avevo > ho / avrò @form-needed(PAST_PERFECT) / ero @auxiliary-choice(aprire,avere)
    instant-succession.4:
      say: L2 [ non=PARTICLE ] appena=no-sooner@as-soon-as-with(non_appena) | V2 hanno=AUXILIARY+they comprato=buy+PAST | O2 le=DEFINITE azioni=share-stock , | S il=DEFINITE prezzo=price | V è=AUXILIARY crollato=plummet+PAST .
      also:
        - S V L2 V2 O2 / L2 V2 O2 , V S
        - S , L2 V2 O2 , V
    instant-succession.5:
      say: S Tom=tom | V aveva=AUXILIARY+PAST_PERFECT | T appena=barely:appena@as-soon-as-with(appena_…_quando) | Vb messo=put | O il=DEFINITE pesce=fish | P sul=on+DEFINITE tavolo=table | L2 quando=when-link | S2 il=DEFINITE gatto=cat | P2@pronoun-before-verb ci=it:ci | V2 si=REFLEXIVE è=AUXILIARY avventato=pounce+PAST | P2b [ sopra=over>on ] .
      also:
        - S V T Vb P O L2 S2 P2 V2 P2b
        - S V T Vb (O P) L2 P2 V2 P2b S2
    not-until-then.1:
      say: L2 solo=only@only-after-with(solo_dopo) dopo=after | V2 aver=AUXILIARY+INFINITIVE pagato=pay+PAST | V ho=AUXILIARY+i capito=understand>realize | M3 quanto=how-much>how | V3 ero=AUXILIARY+i+PAST_PERFECT stato=be | C3 ingenuo=naive .
      clauses: 3=O
      also:
        - V (L2-V2 M3-V3-C3) / L2 V2 V M3 C3 V3
        - V (L2-V2 M3-C3-V3)
      not: solo dopo aver > dopo solo aver @word-before-word(solo,dopo) / solo dopo avendo @verb-form-after(dopo,INFINITIVE) / solo dopo essere @auxiliary-choice(pagare,avere)
    not-until-then.2:
      say: L2 solo=only>not@only-after-with(solo_quando) quando=when-link>until | S2 la=DEFINITE nebbia=fog | V2 si=REFLEXIVE è=AUXILIARY diradata=clear-disperse+PAST | V abbiamo=AUXILIARY+we visto=see+PAST | O la=DEFINITE sagoma=silhouette del=of+DEFINITE castello=castle .
      also: V O L2 (S2 V2) / L2 V2 S2 V O
      not: solo quando > non fino / solo fino / unico quando @only-after-with(solo_quando)
    not-until-then.3:
      say: T solo=only@only-after-with(solo_dopo) dopo=after una=INDEFINITE lunga=long indagine=investigation | S il=DEFINITE direttore=director | V ha=AUXILIARY ammesso=admit+PAST | V2 di=LINKER aver=AUXILIARY+INFINITIVE preso=take+PAST | O2 tangenti=bribe .
      clauses: 2=O
      also: S V (T V2-O2) / S T V V2 O2
      not: solo dopo > sola dopo @word-never-changes(solo) / solo dopo che @word-not-needed(che) / unico dopo @word-for-this-sense(solo,unico)
    not-until-then.4:
      say: S questi=this semi=seed | X non=not | V germoglieranno=sprout+FUTURE | L2 finché=until@only-after-with(non_…_finché) | S2 il=DEFINITE terreno=soil | V2 non=PARTICLE@empty-negative(finché) sarà=be+FUTURE | M2@detail-before-description abbastanza=enough | C2 caldo=warm .
      also:
        - L2 S2 V2 (M2 C2) , S X V / S X V L2 S2 V2 C2 M2 / S , L2 S2 V2 M2 C2 , X V
        - S , L2 S2 V2 C2 M2 , X V
    not-until-then.5:
      say: L2 solo=only@only-after-with(solo_quando) quando=when-link | V2 raggiungerete=reach+you-plural+FUTURE | O2 la=DEFINITE vetta=summit | V vedrete=see+you-plural+FUTURE | O l'~=DEFINITE intero=whole panorama=panorama .
      also: V O L2 V2 O2
    story.1:
      say: L2 non_appena=no-sooner | V2 raggiunse=reach+AORIST | O2 il=DEFINITE ponte=bridge , | S Leo=leo | V vide=see+AORIST | O una=INDEFINITE piccola=small mano=hand | P nel=in+DEFINITE fiume=river .
    story.2:
      say: M d'istinto=instinctively | V si=REFLEXIVE tuffò=plunge+he+AORIST | P nell'~=into+DEFINITE acqua=water gelida=icy | L2 e=and | V2 lottò=fight+AORIST | M2 strenuamente=fiercely | M2b contro=against la=DEFINITE corrente=current-water .
      clauses: 2=main
    story.3:
      say: L2 solo=only dopo=after | V2 essere=AUXILIARY+INFINITIVE tornato=return>back | M2 a_nuoto=swim:a_nuoto | V si=REFLEXIVE accorse=notice:accorgersi+he+AORIST | V3 di=LINKER aver=AUXILIARY+INFINITIVE salvato=rescue+PAST | O3 una=INDEFINITE grande=large bambola=doll .
      clauses: 3=O
    story.4:
      say: S la=DEFINITE situazione=situation | V sembrava=seem+IMPERFECT | C ridicola=ludicrous , | L2 finché=until | S2 la=DEFINITE figlioletta=daughter:la_figlioletta+small di=of Sara=sara | R2 gli=he:gli | V2 corse=run+AORIST incontro=toward:incontro | M2 in=in lacrime=tear .
    story.5:
      say: V ha=AUXILIARY+she cercato=search+PAST | O quella=that bambola=doll | T tutto=all il=DEFINITE giorno=day , | L2 quindi=so | T2 adesso=now | V2 sei=be+you | C2 il=DEFINITE suo=her eroe=hero-brave .
      clauses: 2=main
  questions:
    - Che cosa tirò fuori dal fiume Leo? | Una bambola. | Un bambino. | Un cane.
    - Chi fu più felice del salvataggio? | La figlia di Sara. | La sorella minore di Tom. | La responsabile di Mia.

likeness:
  title: Somiglianze
  patterns:
    imagined-likeness:
      name: Fare un paragone con qualcosa di immaginario
      shape: S V come se S V+sse
      notes: as-if-with(come_se) verb-form-after(come_se,SUBJUNCTIVE) past-form-for-unreal
      forms:
        - sono → come se fossero
        - ho detto → come se avessi detto
    drawing-a-parallel:
      name: Tracciare un parallelo
      shape:
        - come S V , così S V
        - S V , proprio come S V
      notes: just-as-with(come) correlative-opens-main(così) parallel-halves
  sentences:
    imagined-likeness.1:
      say: V parla=talk+he | R ai=to+DEFINITE colleghi=colleague | L2 come_se=as-if@as-if-with(come_se) | V2 fossero=be+they+SUBJUNCTIVE+PAST | C2 [ suoi=his ] subalterni=subordinate .
      also:
        - R V L2 V2 C2
        - parla ai suoi colleghi come se fossero subalterni.
      not: fossero > sono / sarebbero @verb-form-after(come_se,SUBJUNCTIVE) / fosse @verb-agrees
    imagined-likeness.2:
      say: V ha=AUXILIARY+she sorriso=smile+PAST | M con_aria_compiaciuta=smugly , | L2 come_se=as-if@as-if-with(come_se) | V2 avesse=AUXILIARY+she+SUBJUNCTIVE saputo=know+PAST | O2 la=DEFINITE risposta=answer-noun | T2 [ fin=EMPHASIS ] dall'~=from+DEFINITE inizio=beginning .
      also: (V M) , L2 (V2 (O2 T2) / T2 V2 O2)
      not: avesse > aveva / avrebbe @verb-form-after(come_se,SUBJUNCTIVE) / fosse @auxiliary-choice(sapere,avere)
    imagined-likeness.3:
      say: M perché=why | O mi=i:mi | V guardi=look+you | L2 come_se=as-if@as-if-with(come_se) | V2 avessi=AUXILIARY+i+SUBJUNCTIVE detto=say+PAST | O2 qualcosa=something di=of indelicato=insensitive ?
      not: avessi > ho / avrei / avevo @verb-form-after(come_se,SUBJUNCTIVE)
    imagined-likeness.4:
      say: S la=DEFINITE vecchia=old lavatrice=washing-machine | V rimbomba=rumble | L2 come_se=as-if@as-if-with(come_se) | P2 in=in>through cucina=kitchen | V2@verb-before-new-subject passasse=pass+SUBJUNCTIVE+PAST | S2@new-subject-last un=INDEFINITE treno=train .
      also:
        - S V L2 ((S2 V2) P2 / V2 P2 S2)
        - la lavatrice vecchia rimbomba come se in cucina passasse un treno.
        - la lavatrice vecchia rimbomba come se un treno passasse in cucina.
        - la lavatrice vecchia rimbomba come se passasse un treno in cucina.
    imagined-likeness.5:
      say: V usiamo=use+we | O l'~=DEFINITE acqua=water | L2 come_se=as-if@as-if-with(come_se) | S2 le=DEFINITE risorse=resource del=of+DEFINITE [ nostro=our ] pianeta=planet | V2 fossero=be+SUBJUNCTIVE+PAST | C2 illimitate=limitless .
      also: V O L2 V2 C2 S2
    drawing-a-parallel.1:
      say: L2 come=just-as:come@just-as-with(come) | S2 un=INDEFINITE corridore=runner | V2 ha=have bisogno=need | O2 di=of resistenza=stamina , | L@correlative-opens-main(così) [ così=thus ] | S uno=INDEFINITE scrittore=writer | V ha=have bisogno=need | O di=of pazienza=patience .
      also: S V O , L L2 S2 V2 O2 / L L2 S2 V2 O2 , S V O
      not: così > che / tale / quanto @fixed-pair(come,così)
    drawing-a-parallel.2:
      say: L2 come=just-as:come@just-as-with(come) | S2 una=INDEFINITE canzone=song | V2 può=can | V2b evocare=evoke | O2 ricordi=memory-recollection , | L@correlative-opens-main(così) [ così=thus ] | V@verb-before-new-subject può=can | Vb farlo=do+it@stand-in-word(farlo) | S@new-subject-last un=INDEFINITE odore=smell-noun familiare=familiar .
      also: L2 S2 V2 V2b O2 , L S V Vb / L L2 S2 V2 V2b O2 , (S V-Vb) / S V V2b O2 , L L2 V2 Vb S2
    drawing-a-parallel.3:
      say: L2 come=just-as:come@just-as-with(come) | S2 i=DEFINITE parassiti=parasite | V2 indeboliscono=weaken | O2 un=INDEFINITE albero=tree , | L@correlative-opens-main(così) [ così=thus ] | S l'~=DEFINITE inganno=deceit | V indebolisce=weaken | O un'~=INDEFINITE amicizia=friendship .
      also: S V O , L L2 S2 V2 O2 / L L2 S2 V2 O2 , S V O
      not: come > come_se @word-for-this-sense(come,come_se) / come che @word-not-needed(che) / quale @fixed-pair(come,così)
    drawing-a-parallel.4:
      say: L2 come=just-as:come@just-as-with(come) | S2 [ io=i ] | V2 ho=AUXILIARY imparato=learn+PAST | M2 da=from chi=RELATIVE mi=i:mi>my ha=AUXILIARY preceduta=before:precedere>predecessor , | L@correlative-opens-main(così) [ così=thus ] | S [ lei=you:lei+POLITE ] | V imparerà=learn+FUTURE | M da=from me=i:me .
      also:
        - S V M , L L2 S2 V2 M2 / L L2 S2 V2 M2 , S V M
        - L2 V2 S2 M2 , L (S V) M / L2 S2 V2 M2 , L V S M / S V M , L L2 V2 S2 M2
    drawing-a-parallel.5:
      say: S i=DEFINITE bambini=child | V dipendono=depend>rely | O dai=from+DEFINITE genitori=parent | M per=for [ trovare=find ] conforto=reassurance , | L2 [ proprio=exactly:proprio ] come=just-as:come@just-as-with(proprio_come) | S2 le=DEFINITE piante=plant | V2 dipendono=depend>rely | O2 dalla=from+DEFINITE luce=light .
      also:
        - L2 S2 V2 O2 , S V O M / (M S) V O , L2 S2 V2 O2
        - (S V O M / M S V O) , L2 S2 O2 ~V2
      not: proprio come > proprio che / proprio come_se @just-as-with(proprio_come) / proprie come @word-never-changes(proprio)
    story.1:
      say: S la=DEFINITE nuova=new apprendista=apprentice di=of Tom=tom | V fissava=stare+IMPERFECT | O la=DEFINITE sua=her salsa=sauce bruciata=burn+PARTICIPLE | L2 come_se=as-if | V2 fosse=AUXILIARY+SUBJUNCTIVE finito=end-verb+PAST | S2 il=DEFINITE mondo=world .
    story.2:
      say: L2 come=just-as:come | S2 un=INDEFINITE bambino=child | V2 impara=learn | V2b a=LINKER camminare=walk | M2 cadendo=fall+GERUND , | L@correlative-opens-main(così) così=thus | S un=INDEFINITE cuoco=cook-noun | V impara=learn | M dagli=from+DEFINITE errori=mistake .
    story.3:
      say: V tirò_fuori=take-out+he+AORIST | O una=INDEFINITE padella=frying-pan completamente=completely nera=black , | V2 tenendola=hold+GERUND+it | L3 come_se=as-if | V3 fosse=be+SUBJUNCTIVE+PAST | C3 una=INDEFINITE gemma=gem preziosa=precious .
      clauses: 3=under-2
    story.4:
      say: A@topic-first questa=this | O l'~=it:la@pronoun-repeats-noun(l') | V ho=AUXILIARY+i bruciata=burn+PAST | T il=DEFINITE mio=my primo=first giorno=day da=as:da cuoco=cook-noun , | L2 e=and | S2 i=DEFINITE pompieri=firefighter | V2 sono=AUXILIARY dovuti=must+PAST | V2b venire=come | T2 due_volte=twice .
      clauses: 2=main
    story.5:
      say: S lei=she | V rise=laugh+AORIST | L2 e=and | V2 ricominciò=begin:ricominciare+again+AORIST , | L3 e=and | T3 adesso=now | P3 sopra=over i=DEFINITE fornelli=stove | V3@verb-before-new-subject pendono=hang | S3@new-subject-last due=two padelle=frying-pan nere=black .
      clauses: 2=main 3=main
  questions:
    - Perché l'apprendista era abbattuta? | Aveva bruciato una salsa. | Aveva rotto un piatto. | Tom l'aveva sgridata.
    - Chi aveva rovinato la vecchia padella? | Tom. | Omar. | Nina.

degrees:
  title: Gradazioni
  patterns:
    even-less-likely:
      name: Escludere qualcosa di ancora meno probabile
      shape:
        - S non V O , figuriamoci O
        - S non V , né tanto meno V
      notes: let-alone-with(figuriamoci) let-alone-with(tanto_meno)
    correcting-an-impression:
      name: Correggere un'impressione sbagliata
      shape:
        - lungi dal V+re , S V
        - S non V tanto … quanto …
      notes: far-from-with(lungi_dal) not-so-much-with(non_tanto_…_quanto)
      forms: essere → lungi dall'essere
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V sa=know>can | X a_malapena=barely | Vb bollire=boil | O un=INDEFINITE uovo=egg , | L2 figuriamoci=let-alone@let-alone-with(figuriamoci) | V2 preparare=prepare+INFINITIVE | O2 una=INDEFINITE cena=dinner elaborata=elaborate .
      also:
        - S (X V Vb / V Vb X) O , L2 V2 O2
        - X S V Vb O , L2 V2 O2
        - Omar sa a malapena bollire un uovo, figuriamoci preparare una elaborata cena.
      not: preparare > prepara / preparando / preparato @form-needed(INFINITIVE)
    even-less-likely.2:
      say: X non=not | V ho=have+i | O [ il=DEFINITE ] tempo=time | V2 di=LINKER leggere=read+INFINITIVE | O2 la=DEFINITE sinossi=synopsis , | O2b figuriamoci=let-alone@let-alone-with(figuriamoci) l'~=DEFINITE intera=whole sceneggiatura=screenplay .
      clauses: 2=in-O
      not: figuriamoci > figuriamo / ci figuriamo @fixed-expression(figuriamoci) / figuriamoci che @word-not-needed(che)
    even-less-likely.3:
      say: X non=not | V possiamo=can+we | Vb permetterci=afford | O un=INDEFINITE appartamento=apartment in_periferia=suburban , | Ob figuriamoci=let-alone@let-alone-with(figuriamoci) una=INDEFINITE casa=house sul=on+DEFINITE lungomare=waterfront .
      not: figuriamoci > lascia solo @let-alone-with(figuriamoci) / figuriamoci di @word-not-needed(di) / figurano @fixed-expression(figuriamoci)
    even-less-likely.4:
      say: S nemmeno=even:nemmeno+not@single-negative(nemmeno) un=INDEFINITE professionista=professional-noun | V potrebbe=can+CONDITIONAL | Vb lavorare=work | M con=with tale=such precisione=precision , | Sb@let-alone-with(figuriamoci) figuriamoci=let-alone@let-alone-with(figuriamoci) un=INDEFINITE dilettante=amateur .
      also:
        - M S V Vb , Sb
        - S , Sb , V Vb M
    even-less-likely.5:
      say: X non=not | V ha=AUXILIARY+he | T mai=never | Vb mostrato=show+PAST | O [ alcun=any:alcuno ] rimorso=remorse , | L2 [ né=nor ] tanto_meno=let-alone:tanto_meno@let-alone-with(tanto_meno) | V2 si=REFLEXIVE è=AUXILIARY scusato=apologize+PAST | M2 per=for il=DEFINITE suo=his comportamento=behavior imperdonabile=inexcusable .
      clauses: 2=main
      also:
        - X V Vb T O , L2 V2 M2
        - non ha mai mostrato alcun rimorso, né tanto meno si è scusato per il suo imperdonabile comportamento.
      not: tanto_meno > molto_meno / tanto_poco / meno_tanto @fixed-expression(tanto_meno)
    correcting-an-impression.1:
      say: L2 lungi=far-from@far-from-with(lungi_da) dall'~=from+DEFINITE | V2 essere=be+INFINITIVE | C2 ostili=hostile , | S gli=DEFINITE abitanti=villager:l'abitante del=of+DEFINITE villaggio=village | O ci=we:ci | V hanno=AUXILIARY invitati=invite+PAST | V3 a=LINKER condividere=share+INFINITIVE | O3 il=DEFINITE [ loro=their ] pasto=meal .
      also: S , L2 V2 C2 , O V V3 O3
      not: dall'~ essere > di essere @fixed-pair(lungi,da) / dall'~ essendo / dall'~ erano @verb-form-after(lungi_da,INFINITIVE)
    correcting-an-impression.2:
      say: S il=DEFINITE valore=value di=of questo=this anello=ring | X non=not | V è=be | C tanto=so-degree:tanto+much@not-so-much-with(non_tanto_…_quanto) economico=financial:economico | Cb quanto=as:quanto sentimentale=sentimental .
      also: S V X C Cb
      not: quanto > come / di @fixed-pair(tanto,quanto) / quanta @word-never-changes(quanto)
    correcting-an-impression.3:
      say: L2 lungi=far-from@far-from-with(lungi_da) dal=from+DEFINITE | V2 far=CAUSATIVE risparmiare=save-economize+INFINITIVE | O2 tempo=time , | S queste=this procedure=procedure burocratiche=bureaucratic | V complicano=complicate | M enormemente=enormously | O il=DEFINITE [ nostro=our ] lavoro=work-noun .
      also: L2 V2 O2 , S V O M / S , L2 V2 O2 , V (M O)
    correcting-an-impression.4:
      say: S il=DEFINITE suo=her successo=success | X non=not | V viene=come | M tanto=so-degree:tanto+much@not-so-much-with(non_tanto_…_quanto) dalla=from+DEFINITE fortuna=luck | Mb quanto=as:quanto da=from un=INDEFINITE lavoro=work-noun coscienzioso=conscientious .
      also:
        - S V X M Mb
        - il suo successo non viene tanto dalla fortuna quanto da un coscienzioso lavoro.
      not: tanto > tanta @word-never-changes(tanto) / molto / troppo @fixed-pair(tanto,quanto)
    correcting-an-impression.5:
      say: L2 lungi=far-from@far-from-with(lungi_da) dall'~=from+DEFINITE | V2 essere=be+INFINITIVE | C2 superficiale=superficial , | S il=DEFINITE suo=your:suo+POLITE libro=book | V solleva=raise-question | O domande=question profonde=profound sull'~=about+DEFINITE ingiustizia=injustice .
      also:
        - S , L2 V2 C2 , V O
        - lungi dall'essere superficiale, il suo libro solleva profonde domande sull'ingiustizia.
        - il suo libro, lungi dall'essere superficiale, solleva profonde domande sull'ingiustizia.
    story.1:
      say: T prima=before della=of+DEFINITE sua=her prima=first conferenza=lecture pubblica=public | S Nina=nina | X non=not | V riusciva=manage+IMPERFECT>can | Vb a=LINKER rilassarsi=relax , | L2 figuriamoci=let-alone | V2 a=LINKER dormire=sleep+INFINITIVE .
    story.2:
      say: V ho=have+i>be+i | O paura=fear>afraid | M non=not tanto=so-degree:tanto di=of parlare=speak | Mb quanto=as:quanto delle=of+DEFINITE domande=question di=of quel=that professore=professor eccentrico=eccentric .
    story.3:
      say: M con=with grande=great-degree sgomento=dismay di=of Nina=nina , | S il=DEFINITE professore=professor | V aggrottò_la_fronte=frown+AORIST | T per_tutta=throughout la=DEFINITE conferenza=lecture | L2 e=and | T2 poi=then | V2 alzò=raise+AORIST | O2 la=DEFINITE mano=hand .
      clauses: 2=main
    story.4:
      say: L2 lungi=far-from dal=from+DEFINITE | V2 criticare=criticize+INFINITIVE | O2 la=DEFINITE sua=her ricerca=research , | O la=it:la | V definì=call-name+he+AORIST | C illuminante=insightful | L3 e=and | V3 si=REFLEXIVE offrì=offer+AORIST | V3b di=LINKER collaborare=collaborate .
      clauses: 3=main
    story.5:
      say: V aggrottava_la_fronte=frown+he+IMPERFECT | L2 solo=only perché=because | V2 aveva=AUXILIARY+PAST_PERFECT lasciato=leave-behind | O2 gli=DEFINITE occhiali=glasses | P2 sul=on+DEFINITE treno=train .
  questions:
    - Che cosa si offrì di fare il professore? | Di lavorare con Nina. | Di pubblicare la sua conferenza. | Di correggere i suoi errori.
    - Perché il professore aggrottava la fronte? | Non aveva gli occhiali. | Non sentiva bene. | Aveva mal di testa.
