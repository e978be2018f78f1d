emphasis:
  title: L'èmfasi
  patterns:
    singling-out:
      name: Destacar una persona o una cosa
      shape:
        - va ser C qui V O
        - és C el que V O
        - va ser P on V
      notes: single-out-with(ser_…_qui) verb-agrees
      forms:
        - la Nina → qui
        - la senzillesa → el que
        - a Tòquio → on
    leading-up:
      name: Preparar la idea principal
      shape: el que V és C
      notes: lead-up-with(el_que) focus-last
  sentences:
    singling-out.1:
      say: V va=PAST ser=be@single-out-with(va_ser_…_qui) | C [ la=DEFINITE ] Nina=nina | S2@opener-first(qui) qui=RELATIVE | V2 va=PAST trobar=find | O2 el=DEFINITE fòssil=fossil | P2 a_prop=near del=of+DEFINITE pont=bridge vell=old .
      clauses: 2=S
      also:
        - S2 V2 O2 P2 V C / C V S2 V2 O2 P2
        - va ser la Nina qui va trobar el fòssil a prop del vell pont.
        - qui va trobar el fòssil a prop del vell pont va ser la Nina.
        - V C S2 V2 P2 O2
      not: qui > què / quina / qual @single-out-with(va_ser_…_qui)
    singling-out.2:
      say: V és=be@single-out-with(és_…_el_que) | C la=DEFINITE senzillesa=simplicity d'~=of aquest=this disseny=design | S2@opener-first(el_que) el_que=RELATIVE | O2 el=it | V2 fa=make | C2 tan=so-degree bonic=beautiful .
      clauses: 2=S
      also:
        - C V S2 O2 V2 C2 / S2 O2 V2 C2 V C
        - el que fa tan bonic aquest disseny és la senzillesa.
        - el que fa aquest disseny tan bonic és la senzillesa.
        - és la senzillesa el que fa tan bonic aquest disseny.
        - és la senzillesa el que fa aquest disseny tan bonic.
        - la senzillesa és el que fa tan bonic aquest disseny.
        - la senzillesa és el que fa aquest disseny tan bonic.
      not: el_que > lo_que / què / el_qual @single-out-with(és_…_el_que)
    singling-out.3:
      say: V va=PAST ser=be@single-out-with(va_ser_…_qui) | C vostè=you+POLITE | S2@opener-first(qui) qui=RELATIVE | O2 em=i | V2 va=PAST tranquil·litzar=reassure | L3 quan=when-link | V3 volia=want+i+IMPERFECT | V3b tancar=close | O3 l'~=DEFINITE estudi=studio .
      clauses: 2=S 3=under-2
      also: L3 V3 V3b O3 , (V C) S2 O2 V2 / C V S2 O2 V2 L3 V3 V3b O3 / S2 O2 V2 L3 V3 V3b O3 V C
    singling-out.4:
      say: V va=PAST ser=be@single-out-with(va_ser_…_on) | P a=in Tòquio=tokyo | P2@opener-first(on) on=where-link | V2 vam=PAST+we col·laborar=collaborate | T2 per_primera_vegada=first-time | O2 en=in>on un=INDEFINITE gran=large projecte=project .
      clauses: 2=S
      also:
        - (V P) P2 (V2 (T2 O2) / T2 V2 O2) / P2 V2 T2 O2 V P
        - va ser a Tòquio on vam col·laborar per primera vegada en un projecte gran.
      not: a Tòquio on > a Tòquio qui / a Tòquio què @single-out-with(va_ser_…_on) / en Tòquio on @word-for-this-sense(a,en)
    singling-out.5:
      say: V és=be@single-out-with(és_…_el_que) | C el=DEFINITE seu=his sarcasme=sarcasm , | Cb [ i=and ] no=not les=DEFINITE [ seves=his ] crítiques=criticism , | S2@opener-first(el_que) el_que=RELATIVE | V2 ofèn=offend | O2 els=DEFINITE companys=colleague .
      clauses: 2=S
      also: S2 V2 O2 V C , Cb / (V C) S2 V2 O2 , Cb / C , Cb , V S2 V2 O2
    leading-up.1:
      say: O2@opener-first(el_que) el_que=what:el_que@lead-up-with(el_que) | V2@clause-before-main necessito=need+i | V és=be | C una=INDEFINITE habitació=room espaiosa=spacious amb=with bona=good ventilació=ventilation .
      clauses: 2=S
      also:
        - C V O2 V2
        - el que necessito és una espaiosa habitació amb bona ventilació.
        - V C O2 V2
      not: el_que > lo_que / què / el_qual @lead-up-with(el_que)
    leading-up.2:
      say: O2@opener-first(el_que) el_que=what:el_que@lead-up-with(el_que) | M2 més=most | V2@clause-before-main admirem=admire+we | M2b de=of>about [ la=DEFINITE ] Nina=nina | V és=be | C la=DEFINITE [ seva=her ] resiliència=resilience en=in [ els=DEFINITE ] moments=times-period difícils=difficult .
      clauses: 2=S
      also: O2 V2 M2 M2b V C / C V O2 (M2 V2) M2b
    leading-up.3:
      say: S2@opener-first(el_que) el_que=what:el_que@lead-up-with(el_que) | V2@verb-after-subject preocupa=worry-someone | O2 els=DEFINITE investigadors=researcher | V és=be | C la=DEFINITE pèrdua=loss de=of biodiversitat=biodiversity als=in+DEFINITE nostres=our rius=river .
      clauses: 2=S
      also:
        - C V S2 V2 O2
        - V C S2 V2 O2
      not: el_que > què / que / lo_que @lead-up-with(el_que)
    leading-up.4:
      say: S l'~=DEFINITE únic=only-adj>all@lead-up-with(l'únic_que) | O2 que=RELATIVE | V2 vull=want+i | T2 després_d'~=after una=INDEFINITE reunió=meeting avorrida=tedious | V és=be | C una=INDEFINITE passejada=walk-noun refrescant=refreshing .
      clauses: 2=in-S
      also:
        - T2 , S O2 V2 V C / C V S O2 V2 T2
        - S O2 V2 V C T2
        - l'únic que vull després d'una avorrida reunió és una passejada refrescant.
        - l'únic que vull després d'una reunió avorrida és una refrescant passejada.
    leading-up.5:
      say: O2@opener-first(el_que) el_que=what:el_que@lead-up-with(el_que) | V2@clause-before-main hauria=should+you+POLITE de=should+PART | V2b fer=do | T2 primer=first-adv | V és=be | V3 desendollar=unplug+INFINITIVE | O3 tots=all>every els=DEFINITE electrodomèstics=appliance de=of la=DEFINITE cuina=kitchen .
      clauses: 2=S 3=C
      also: (O2 T2) V2 V2b V V3 O3 / V3 O3 V O2 V2 V2b T2
      not: és desendollar > desendollar @word-needed(és) / és desendollant @form-needed(INFINITIVE) / està desendollar @word-for-this-sense(ser,estar)
    story.1:
      say: T cada=every matí=morning , | S el=DEFINITE senyor_Silva=mr-silva | V descobria=discover+IMPERFECT | L2 que=that-clause | S2 un=INDEFINITE altre=other plançó=seedling | V2 havia=PAST_PERFECT desaparegut=disappear | P2 del=from+DEFINITE seu=his hort=garden:un_hort .
      clauses: 2=O
    story.2:
      say: V estic=be:estar+i | C segur=certain | L2 que=that-clause | V2 és=be | C2 el=DEFINITE seu=your+POLITE gos=dog | S3@opener-first(el_que) el_que=RELATIVE | R3 em=i>my | V3 destrossa=destroy | O3 les=DEFINITE verdures=vegetable .
      clauses: 2=O 3=S2
    story.3:
      say: S en=DEFINITE Tom=tom | V va=PAST accedir=agree-consent | M a_contracor=reluctantly | Vb a=to passar=spend-time | O una=INDEFINITE nit=night freda=chilly | V2 vigilant=watch:vigilar+GERUND | O2 l'~=DEFINITE hort=garden:un_hort | M2 amb=with ell=he .
    story.4:
      say: O2@opener-first(el_que) el_que=what:el_que | V2@clause-before-main van=PAST+they veure=see | T2 a=at mitjanit=midnight | V va=PAST ser=be | C un=INDEFINITE exèrcit=army de=of cargols=snail | S3 que=RELATIVE | V3 desfilava=march-verb+IMPERFECT | P3 cap_als=toward+DEFINITE enciams=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T l'endemà=next+day , | S el=DEFINITE gos=dog | V va=PAST rebre=receive | O una=INDEFINITE disculpa=apology formal=formal i=and un=INDEFINITE os=bone enorme=enormous .
  questions:
    - Qui destrossava les verdures? | Els cargols. | Els coloms. | El gos d'en Tom.
    - Què va rebre el gos, a més d'una disculpa? | Un os. | Una pilota. | Una manta.

whatever-happens:
  title: Passi el que passi
  patterns:
    no-matter-how:
      name: Dir que el grau no canvia res
      shape:
        - per més C que V , S V
        - per més que V , S V
      notes: no-matter-with(per_més_que) form-needed(SUBJUNCTIVE)
      forms:
        - per més que = per molt que
    covering-every-case:
      name: Abraçar tots els casos possibles
      shape:
        - V el que V , S V
        - tant si V com si no , S V
      notes: no-matter-with(passi_el_que_passi) whether-or-not-with(tant_si_…_com_si_no)
      forms:
        - passar → passi el que passi
        - anar → vagi on vagi
        - ser → sigui qui sigui, fos qui fos
  sentences:
    no-matter-how.1:
      say: C2@opener-first(per_més) per_més=no-matter@no-matter-with(per_més_…_que) cansada=tired que=LINKER | V2 estigui=be:estar+she+SUBJUNCTIVE , | S [ la=DEFINITE ] Sara=sara | T sempre=always | V té=have>be | O tacte=tactful:amb_tacte | M amb=with els=DEFINITE [ seus=her ] pacients=patient .
      also:
        - C2 (V2 S) , (T V) O M / S (T V) O M , C2 V2 / S , C2 V2 , T V O M
        - per més que estigui cansada, la Sara sempre té tacte amb els seus pacients.
        - per més que la Sara estigui cansada, sempre té tacte amb els seus pacients.
        - la Sara sempre té tacte amb els seus pacients, per més que estigui cansada.
      not: que estigui > que està / que estar @form-needed(SUBJUNCTIVE) / estigui @word-needed(que)
    no-matter-how.2:
      say: L2 per_més_que=no-matter@no-matter-with(per_més_que) | O2 m'~=i | V2 afalaguis=flatter+you+SUBJUNCTIVE , | X no=not | R et=you | V deixaré=lend+i+FUTURE | O el=DEFINITE [ meu=my ] cotxe=car .
      also: X R V O , L2 O2 V2
      not: afalaguis > afalagar / afalagaràs / afalagaries @form-needed(SUBJUNCTIVE)
    no-matter-how.3:
      say: T2@opener-first(per_més) per_més=no-matter@no-matter-with(per_més_…_que) sovint=often que=LINKER | V2 netegem=clean-verb+we+SUBJUNCTIVE | O2 el=DEFINITE balcó=balcony , | S els=DEFINITE coloms=pigeon | T sempre=always | V [ hi=there:hi ] tornen=return .
      also:
        - T2 V2 O2 , (S V T / T V S) / S (T V) , T2 V2 O2
        - per més que netegem sovint el balcó, els coloms sempre hi tornen.
        - per més que netegem el balcó sovint, els coloms sempre hi tornen.
        - els coloms sempre hi tornen, per més que netegem sovint el balcó.
    no-matter-how.4:
      say: S un=INDEFINITE periodista=journalist | V ha=must de=must+PART | Vb comprovar=check | O cada=every rumor=rumor , | C2@opener-first(per_més) per_més=no-matter@no-matter-with(per_més_…_que) versemblant=plausible que=LINKER | V2 sembli=seem+it+SUBJUNCTIVE>sound-verb+it .
      also:
        - C2 V2 , S V Vb O
        - un periodista ha de comprovar cada rumor, per més que sembli versemblant.
      not: que sembli > que sembla @form-needed(SUBJUNCTIVE) / sembli @word-needed(que) / com sembli @fixed-pair(per_més,que)
    no-matter-how.5:
      say: C2@opener-first(per_més) per_més=no-matter@no-matter-with(per_més_…_que) descoratjadora=daunting que=LINKER | V2 sembli=seem+SUBJUNCTIVE | S2 la=DEFINITE tasca=task , | S aquestes=this dones=woman | O l'~=it | V acabaran=finish+FUTURE .
      also:
        - S O V , C2 V2 S2
        - S V S2 , C2 V2 ~O
        - per més que la tasca sembli descoratjadora, aquestes dones l'acabaran.
        - C2 S2 V2 , S O V
        - per més que sembli descoratjadora la tasca, aquestes dones l'acabaran.
        - aquestes dones acabaran la tasca, per més que sembli descoratjadora.
    covering-every-case.1:
      say: V2@clause-before-main passi=happen+SUBJUNCTIVE el_que=whatever@no-matter-with(passi_el_que_passi) passi=happen+SUBJUNCTIVE | P2 a=at la=DEFINITE feina=work-noun , | T sempre=always | V pots=can+you | Vb confiar=confide | O@object-after-verb en=in mi=i .
      also:
        - V2 P2 , V (T Vb) O / (T V Vb / V (T Vb)) O , V2 P2
        - P2 , V2 , T V Vb O
      not: passi el_que passi > passa el_que passa @form-needed(SUBJUNCTIVE) / passi què passi / passi lo_que passi @fixed-expression(passi_el_que_passi)
    covering-every-case.2:
      say: S2@opener-first(fos_qui_fos) fos_qui_fos=whoever@no-matter-with(fos_qui_fos) qui=RELATIVE>whoever | V2 va=PAST dissenyar=design-verb | O2 aquest=this mecanisme=mechanism enginyós=ingenious , | V sabia=know+IMPERFECT | M molt=much | O de=of>about rellotges=clock .
      also:
        - fos qui fos qui va dissenyar aquest enginyós mecanisme, sabia molt de rellotges.
        - qui va dissenyar aquest mecanisme enginyós sabia molt de rellotges.
        - qui va dissenyar aquest enginyós mecanisme sabia molt de rellotges.
        - qui va dissenyar aquest mecanisme enginyós, fos qui fos, sabia molt de rellotges.
        - qui va dissenyar aquest enginyós mecanisme, fos qui fos, sabia molt de rellotges.
    covering-every-case.3:
      say: V hem=must+we de=must+PART | Vb pagar=pay | O la=DEFINITE factura=invoice | L2 tant_si=whether@whether-or-not-with(tant_si_…_com_si_no) | E2 ens=we | V2 agrada=like | S2 el=DEFINITE resultat=result | X2@repeat-left-out com_si=or no=not .
      also:
        - L2 (E2-V2 S2) X2 , V Vb O / V Vb O L2 S2 E2 V2 X2
        - V Vb O L2 E2 V2 X2 S2 / L2 E2 V2 X2 S2 , V Vb O
      not: com_si no > que no / com no / ni no @fixed-pair(tant_si,com_si)
    covering-every-case.4:
      say: V2@clause-before-main vagi=go+SUBJUNCTIVE on=wherever@no-matter-with(vagi_on_vagi) vagi=go+SUBJUNCTIVE , | S [ la=DEFINITE ] Mia=mia | V s'~=REFLEXIVE emporta=take:emportar-se | O un=INDEFINITE quadern_de_dibuix=sketchbook i=and uns_quants=a-few llapis=pencil .
      also:
        - S , V2 , V O / S V O V2
        - vagi on vagi, la Mia s'emporta uns quants llapis i un quadern de dibuix.
        - la Mia s'emporta uns quants llapis i un quadern de dibuix vagi on vagi.
      not: vagi on vagi > va on va / vagi on va / anar on vagi @fixed-expression(vagi_on_vagi)
    covering-every-case.5:
      say: V2 triï=choose+you+POLITE+SUBJUNCTIVE@no-matter-with(triï_…_que_triï) | O2 l'~=DEFINITE itinerari=itinerary | O3 que=RELATIVE>whichever | V3 triï=choose+you+SUBJUNCTIVE , | V passarà=spend-time+you+FUTURE | O dues=two nits=night | P a=at>on la=DEFINITE península=peninsula .
      clauses: 3=in-O2
      also: V (O P) , V2 O2 O3 V3 / V2 O2 O3 V3 , V P O
    story.1:
      say: S l'~=DEFINITE Omar=omar | V va=PAST prometre=promise | R a=to la=DEFINITE seva=his filla=daughter | L2 que=that-clause | V2 tocaria=play-music+he+CONDITIONAL | O2 la=DEFINITE guitarra=guitar | P2 a=at la=DEFINITE seva=her festa=party , | V3@clause-after-main passés=happen+PAST+SUBJUNCTIVE el_que=whatever passés=happen+PAST+SUBJUNCTIVE .
      clauses: 2=O 3=under-2
    story.2:
      say: T aquell=that dia=day | V no=not trobava=find+he+IMPERFECT | O la=DEFINITE guitarra=guitar , | L2 per_més_que=no-matter | O2 la=it | V2 busqués=search+he+PAST+SUBJUNCTIVE .
    story.3:
      say: L2 tant_si=whether | V2 tens=have+you | O2 instrument=instrument | X2@repeat-left-out com_si=or no=not , | S deu=ten nens=child | V esperen=expect | O un=INDEFINITE concert=concert .
    story.4:
      say: V va=PAST+he repartir=hand-out | O olles=pot i=and culleres=spoon de_fusta=wooden , | L2 i=and | S2 el=DEFINITE concert=concert improvisat=spontaneous:improvisat | V2 va=PAST ser=be | C2 un=INDEFINITE èxit=success espectacular=phenomenal .
      clauses: 2=main
    story.5:
      say: V és=be | C la=DEFINITE millor=good+SUPERLATIVE cosa=thing | S2 que=RELATIVE | V2 ha=PERFECT sortit=exit>come+out | T2 mai=ever:mai | P2 de=from les=DEFINITE teves=your olles=pot .
      clauses: 2=in-C
  questions:
    - Quin problema tenia l'Omar? | Havia perdut la guitarra. | S'havia fet mal a la mà. | Havia oblidat les cançons.
    - Què van fer els nens amb les olles? | Van fer música. | Van fer sopa. | Van construir una torre.

hindsight:
  title: Mirant enrere
  patterns:
    another-present:
      name: Imaginar com seria el present amb un altre passat
      shape: si S hagués V+t , ara S V+ia
      notes: mixed-condition unreal-past-with(si_hagués) unreal-result-with(-ia)
    deducing-the-past:
      name: Deduir què ha passat
      shape:
        - S deu haver V+t
        - S pot haver V+t
      notes: past-deduction-with(deu_haver) possibility-with(pot_haver) verb-form-after(haver,PARTICIPLE)
      forms:
        - ha menjat → deu haver menjat
        - va menjar → devia menjar
  sentences:
    another-present.1:
      say: L2 si=if | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+i carregat=charge-battery | O2 el=DEFINITE telèfon=phone | T2 ahir_a_la_nit=last-night , | T [ ara=now ] | V no=not estaríem=be:estar+we+CONDITIONAL@mixed-condition | C perduts=lost .
      also: L2 (V2 (O2 T2) / T2 V2 O2) , (T V C / V (T C)) / (T V C / V (T C)) L2 (V2 (O2 T2) / T2 V2 O2)
      not: hagués > hauria / hagi / he @unreal-past-with(si_hagués)
    another-present.2:
      say: L2 si=if | V2 haguessis=PAST_PERFECT+SUBJUNCTIVE+you portat=wear | O2 [ unes=INDEFINITE ] sabates=shoe millors=good+COMPARATIVE , | T [ ara=now ] | V no=not tindries=have+you+CONDITIONAL@mixed-condition | O butllofes=blister .
      also:
        - L2 V2 O2 , V O T / (T V-O) L2 V2 O2
        - si haguessis portat unes millors sabates, ara no tindries butllofes.
        - L2 V2 O2 , V T O
        - ara no tindries butllofes si haguessis portat unes millors sabates.
        - si haguessis portat unes millors sabates, no tindries butllofes ara.
      not: tindries > tinguessis / tinguis / tindràs @mixed-condition
    another-present.3:
      say: T avui=today | V seria=be+he+CONDITIONAL@mixed-condition | C fuster=carpenter | L2 si=if | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+he acabat=finish | O2 l'~=DEFINITE aprenentatge=apprenticeship .
      also: L2 V2 O2 , (T V C / V (T C)) / V (C T) L2 V2 O2
      not: seria > fos / sigui / serà @mixed-condition
    another-present.4:
      say: L2 si=if | V2 no=not haguessin=PAST_PERFECT+SUBJUNCTIVE+they malbaratat=squander | O2 l'~=DEFINITE herència=inheritance , | T encara=still | V tindrien=have+they+CONDITIONAL>own-verb+they@mixed-condition | O l'~=DEFINITE hort_de_fruiters=orchard .
      also: (T V) O L2 V2 O2 / L2 V2 O2 , V T O
    another-present.5:
      say: S [ la=DEFINITE ] Sara=sara | V seria=be+CONDITIONAL@mixed-condition | C metgessa=doctor+FEMININE | T avui=today | L2 si=if | S2 els=DEFINITE [ seus=her ] pares=parent | V2 no=not [ s'~=REFLEXIVE ] haguessin=PAST_PERFECT+SUBJUNCTIVE sacrificat=sacrifice-verb | M2 tant=so-degree+much ?
      also: ((T S) V C / S V T C / V (C S T)) L2 S2 V2 M2 / L2 S2 V2 M2 , ((T S) V C / S V (T C) / V C (S T))
    deducing-the-past.1:
      say: S algú=someone | V [ es=REFLEXIVE ] deu=must-deduction@past-deduction-with(deu_haver) | Vb haver=PERFECT menjat=eat | O el=DEFINITE pastís=cake , | L2 perquè=because | V2 hi_ha=exist | O2 engrunes=crumb | P2 pertot_arreu=everywhere .
      also:
        - S V Vb O , L2 P2 V2 O2
        - algú ha d'haver menjat el pastís, perquè hi ha engrunes pertot arreu.
        - S V Vb O ; V2 O2 P2 ~L2
      not: haver menjat > d'~ haver menjat @word-not-needed(de) / ha menjat @one-verb-changes / haver menjant @verb-form-after(haver,PARTICIPLE)
    deducing-the-past.2:
      say: S el=DEFINITE teu=your passaport=passport | V no=not pot=can@past-deduction-with(no_pot_haver) | Vb haver=PERFECT caducat=expire , | L2 perquè=because | O2 el=it | V2 vas=PAST+you renovar=renew | X2@particle-before-focus(tot_just) [ tot_just=just>only ] | T2 l'~=DEFINITE any=year passat=last-previous .
      also:
        - S V Vb , L2 X2 (O2-V2 T2)
        - S V Vb ; O2 V2 X2 T2 ~L2
    deducing-the-past.3:
      say: V puc=may+i@possibility-with(puc_haver) | Vb haver=PERFECT extraviat=misplace | O el=DEFINITE rebut=receipt | L2 mentre=while | V2 endreçava=tidy-verb+i+IMPERFECT | O2 el=DEFINITE despatx=office:el_despatx .
      also: L2 V2 O2 , V Vb O
      not: haver extraviat > extraviat @word-needed(haver) / hagi extraviat @one-verb-changes / d'~ haver extraviat @word-not-needed(de)
    deducing-the-past.4:
      say: S els=DEFINITE radiadors=radiator | V estan=be:estar | C freds=cold , | L2 o_sigui_que=so:o_sigui_que | S2 la=DEFINITE calefacció=heating | V2 [ es=REFLEXIVE ] deu=must-deduction@past-deduction-with(deu_haver) | V2b haver=PERFECT parat=stop | T2 durant=during la=DEFINITE nit=night .
      clauses: 2=main
      also: S V C , L2 (T2 (S2 V2-V2b) / V2 V2b S2 T2)
      not: deu haver > deu d'~ haver @word-not-needed(de) / deuen haver @verb-agrees / deu @word-needed(haver)
    deducing-the-past.5:
      say: S els=DEFINITE alpinistes=mountaineer | V podrien=may+CONDITIONAL@possibility-with(podrien_haver) | Vb haver=PERFECT girat_cua=turn-back | M a_causa=because-of de=of la=DEFINITE dificultat=difficult:la_dificultat del=of+DEFINITE terreny=terrain .
      also: M , S V Vb / S , M , V Vb
    story.1:
      say: S la=DEFINITE Mia=mia | V va=PAST trobar=find | O un=INDEFINITE ram=bouquet de=of violetes=violet | P a=at la=DEFINITE porta=door del=of+DEFINITE seu=her estudi=studio , | L2 però=but | V2 no=not hi_havia=exist+IMPERFECT | O2 cap=none nota=note .
      clauses: 2=main
    story.2:
      say: S un=INDEFINITE admirador=admirer tímid=timid | R te=you | O les=they | V deu=must-deduction | Vb haver=PERFECT deixat=leave-behind | L2 i=and | V2 deu=must-deduction | V2b haver=PERFECT fugit=run-away .
      clauses: 2=main
    story.3:
      say: L2 si=if | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+i arribat=arrive>come | T2 a_l'hora=on-time:a_l'hora | P2 a=to la=DEFINITE feina=work-noun , | V sabria=know+i+CONDITIONAL | C3 qui=who | V3 és=be .
      clauses: 3=O
    story.4:
      say: V van=PAST+they especular=speculate | T tot=all el=DEFINITE dia=day , | L2 fins_que=until:fins_que | S2 l'~=DEFINITE Omar=omar | V2 va=PAST entrar_corrents=rush-in , | V3 buscant=look-for+GERUND | O3 el=DEFINITE seu=his regal=gift per_a=for la=DEFINITE Sara=sara .
      clauses: 3=under-2
    story.5:
      say: V dec=must-deduction+i | Vb haver=PERFECT deixat=leave-behind | O les=DEFINITE flors=flower | P aquí=here | L2 mentre=while | V2 em=REFLEXIVE lligava=tie+i+IMPERFECT | O2 el=DEFINITE cordó=shoelace de=of la=DEFINITE sabata=shoe !
  questions:
    - Per a qui eren les flors, en realitat? | Per a la Sara. | Per a la Mia. | Per a la Nina.
    - Per què devia deixar les flors a terra, l'Omar? | Per cordar-se la sabata. | Per contestar el telèfon. | Per buscar les claus.

saying-it-briefly:
  title: En poques paraules
  patterns:
    act-after-act:
      name: Enllaçar breument una acció amb la següent
      shape:
        - després d'haver V+t , S V
        - havent V+t , S V
        - un cop V+t … , S V
      notes: after-with(havent) after-with(un_cop) shared-subject
      forms:
        - havent reformat la cuina = un cop reformada la cuina
    accompanying-circumstance:
      name: Afegir què passa al mateix temps
      shape:
        - S V , V+nt O
        - S V amb … C
      notes: accompanying-with(-nt) accompanying-with(amb) shared-subject
      forms:
        - recordar → recordant, tot recordant
  sentences:
    act-after-act.1:
      say: L2 després_d'~=after@after-with(després_d'haver) | V2 haver=PERFECT+INFINITIVE examinat_a_fons=scrutinize | O2 cada=every pàgina=page del=of+DEFINITE contracte=contract , | S la=DEFINITE senyora_Novak=ms-novak | T finalment=finally | O el=it | V va=PAST signar=sign .
      also:
        - L2 V2 O2 , (S O V T / T S O V) / S , L2 V2 O2 , (T O-V)
        - T , L2 V2 O2 , S O V
      not: haver > hagi / ha / havia @verb-form-after(després_de,INFINITIVE)
    act-after-act.2:
      say: V2 havent=PERFECT+GERUND@after-with(havent) crescut=grow-up | P2 al=in+DEFINITE Canadà=canada , | V estic=be:estar+i | C acostumada=accustomed | M als=to+DEFINITE hiverns=winter llargs=long i=and freds=cold .
      also:
        - V C M , V2 P2
        - havent crescut al Canadà, estic acostumada als hiverns freds i llargs.
        - havent crescut al Canadà, estic acostumada als llargs i freds hiverns.
        - havent crescut al Canadà, estic acostumada als freds i llargs hiverns.
      not: havent crescut > havent créixer @verb-form-after(havent,PARTICIPLE) / tenint crescut / haver crescut @after-with(havent)
    act-after-act.3:
      say: L2 [ un_cop=after:un_cop@after-with(un_cop) ] | V2@clause-before-main reformada=renovate+PARTICIPLE@word-agrees-with(reformada,cuina) | S2 la=DEFINITE cuina=kitchen , | X no=not | E ens=we | V quedaven=remain+IMPERFECT | S diners=money | M per_a=for mobles=furniture nous=new .
      also:
        - X E V S M , L2 V2 S2
        - un cop reformada la cuina, no ens quedaven diners per a nous mobles.
      not: reformada > reformat @word-agrees-with(reformada,cuina) / reformar / reformant @form-needed(PARTICIPLE)
    act-after-act.4:
      say: V2 havent=PERFECT+GERUND@after-with(havent) recollit=collect:recollir | O2 prou=enough mostres=specimen , | S les=DEFINITE investigadores=researcher+FEMININE | V van=PAST tornar=return | P al=to+DEFINITE laboratori=laboratory .
      also: S , V2 O2 , V P / S V P , V2 O2
      not: havent recollit > havent recollir @verb-form-after(havent,PARTICIPLE) / haver recollit / sent recollit @after-with(havent)
    act-after-act.5:
      say: L2 després_d'~=after@after-with(després_d'haver) | V2 haver=PERFECT+INFINITIVE estat=PASSIVE estafat=cheat-swindle | T2 una_vegada=once , | T [ ara=now ] | S [ en=DEFINITE ] Tom=tom | V desconfia=wary:desconfiar>be+wary | O de=of les=DEFINITE ofertes=offer-noun inusualment=unusually barates=cheap .
      also: L2 V2 T2 , S (T V) O / S , L2 V2 T2 , (T V) O / (T S) V O , L2 V2 T2
    accompanying-circumstance.1:
      say: S [ en=DEFINITE ] Leo=leo | V corria=run+IMPERFECT | P per=along:per l'~=DEFINITE andana=platform , | V2 estrenyent=clutch+GERUND@accompanying-with(estrenyent) | O2 el=DEFINITE bitllet=ticket | M2 amb=with>in una=one mà=hand .
      also: S V P , V2 M2 O2 / V2 (O2 M2) , S V P / S , V2 O2 M2 , V P
      not: estrenyent > estrènyer / estret / estreny @form-needed(GERUND)
    accompanying-circumstance.2:
      say: V esperàvem=wait+we+IMPERFECT | O l'~=DEFINITE últim=last autobús=bus | M amb=with@accompanying-with(amb) els=DEFINITE dits=finger entumits=numb de=of>because-of fred=cold-noun .
      also:
        - M , V O
        - esperàvem l'últim autobús, els dits entumits de fred.
        - V M O
      not: amb els dits entumits > amb els dits entumit @adjective-agrees / amb els dits eren entumits @word-not-needed(eren) / en els dits entumits @accompanying-with(amb)
    accompanying-circumstance.3:
      say: S els=DEFINITE dos=two amics=friend ancians=elderly | V seien=sit+IMPERFECT | P al=in+DEFINITE jardí=garden , | V2 [ tot=while:tot ] rememorant=reminisce+GERUND@accompanying-with(rememorant) | O2 la=DEFINITE [ seva=their ] joventut=youth .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P (V S) , V2 O2
        - els dos ancians amics seien al jardí, tot rememorant la seva joventut.
    accompanying-circumstance.4:
      say: V no=not em=REFLEXIVE puc=can+i | Vb concentrar=concentrate | O en=in>on la=DEFINITE feina=work-noun | L2 amb=with@accompanying-with(amb) | S2 [ els=DEFINITE ] cotxes=car | V2 tocant_el_clàxon=honk+GERUND | P2 sota=under>outside-of la=DEFINITE finestra=window .
      also: L2 S2 (V2 P2) , V Vb O / V Vb O L2 S2 P2 V2
    accompanying-circumstance.5:
      say: S els=DEFINITE passatgers=passenger | V van=PAST sortir=leave | P del=from+DEFINITE tren=train sufocant=stuffy , | V2 rondinant=grumble+GERUND@accompanying-with(rondinant) | M2 pel=because-of:per+DEFINITE>about llarg=long retard=delay .
      also:
        - V2 M2 , S V P / S , V2 M2 , V P
        - els passatgers van sortir del sufocant tren, rondinant pel llarg retard.
        - els passatgers van sortir del tren sufocant, rondinant pel retard llarg.
      not: rondinant > rondinants @word-never-changes(rondinant) / rondinar / rondinat @form-needed(GERUND)
    story.1:
      say: T aquella=that nit=night , | L2 un_cop=after:un_cop | V2@clause-before-main tancat=close+PARTICIPLE | S2 el=DEFINITE restaurant=restaurant , | S en=DEFINITE Tom=tom | V va=PAST sentir=hear | O alguna_cosa=something | S3 que=RELATIVE | V3 feia_fressa=rustle+IMPERFECT | P3 entre=among les=DEFINITE caixes=box .
      clauses: 3=in-O
    story.2:
      say: V va=PAST+he avançar_de_puntetes=creep | P cap_al=toward+DEFINITE soroll=noise , | M amb=with el=DEFINITE cor=heart bategant=pound-beat fort=heavily | Mb i=and una=INDEFINITE paella=frying-pan a=in la=DEFINITE mà=hand .
    story.3:
      say: M en_lloc_d'~=instead-of un=INDEFINITE lladre=thief , | V va=PAST+he trobar=find | O un=INDEFINITE gatet=kitten de_carrer=stray | V2 rosegant=gnaw+GERUND | O2 un=INDEFINITE tros=piece de=of pa=bread .
    story.4:
      say: L2 després_d'~=after | V2 haver=PERFECT+INFINITIVE ~-se=REFLEXIVE menjat=eat | O2 el=DEFINITE millor=good+SUPERLATIVE peix=fish d'~=of en=DEFINITE Tom=tom , | S el=DEFINITE petit=small convidat=guest | V es=REFLEXIVE va=PAST adormir=fall-asleep | P dins=into>in el=DEFINITE seu=his barret=hat .
    story.5:
      say: T ara=now | S el=DEFINITE diminut=tiny gurmet=gourmet | P@pronoun-before-verb hi=there:hi | V sopa=dine | Tb cada=every vespre=evening | L2 i=and | V2 no=not ha=PERFECT pagat=pay | T2 mai=never | O2 cap=none compte=bill .
      clauses: 2=main
  questions:
    - Qui feia el soroll? | Un gatet. | Un lladre. | Un eriçó.
    - On es va adormir el visitant? | Al barret d'en Tom. | En una caixa. | A la paella.

reports:
  title: Informes
  patterns:
    naming-an-action:
      name: Parlar d'una acció com si fos una cosa
      shape: la …ció de … V O
      notes: action-as-noun-with(-ció) action-as-noun-with(-ment) word-needed(de)
      forms:
        - restaurar el pont → la restauració del pont
        - descobrir → el descobriment
        - suspendre → la suspensió
    formal-links:
      name: Enllaçar idees amb formalitat
      shape:
        - en vista de … , S V
        - S V en relació amb …
      notes: formal-link-with(en_vista_de) manner-first
      forms:
        - a causa de
        - d'acord amb
        - pel que fa a
  sentences:
    naming-an-action.1:
      say: S la=DEFINITE restauració=restoration@action-as-noun-with(-ció) del=of+DEFINITE pont=bridge vell=old | V durarà=last-verb+FUTURE>take-time | T almenys=at-least dos=two anys=year .
      also:
        - la restauració del vell pont durarà almenys dos anys.
        - la restauració del pont vell durarà dos anys almenys.
      not: la restauració del > la restauració el @word-needed(de) / el restauració del @noun-gender(restauració,FEMININE) / la restaurant del @action-as-noun-with(-ció)
    naming-an-action.2:
      say: S l'~=DEFINITE enderrocament=demolition@action-as-noun-with(-ment) del=of+DEFINITE teatre=theater | V va=PAST provocar=provoke | O una=INDEFINITE onada=wave de=of queixes=complaint dels=from+DEFINITE veïns=neighbor>local+resident .
      not: enderrocament del > enderrocant del / enderrocat del @action-as-noun-with(-ment) / enderrocament el @word-needed(de)
    naming-an-action.3:
      say: S la=DEFINITE inspecció=inspection@action-as-noun-with(-ció) periòdica=regular de=of l'~=DEFINITE equipament=equipment | V redueix=reduce | M substancialment=substantially | O la=DEFINITE probabilitat=likelihood d'~=of [ un=INDEFINITE ] accident=accident .
      also: S V O M
    naming-an-action.4:
      say: S la=DEFINITE nostra=our col·laboració=collaboration@action-as-noun-with(-ció) amb=with la=DEFINITE universitat=university | V va=PAST conduir=lead-to | O al=to+DEFINITE descobriment=discovery@action-as-noun-with(-ment) d'~=of una=INDEFINITE nova=new espècie=species .
      also: la nostra col·laboració amb la universitat va conduir al descobriment d'una espècie nova.
      not: descobriment d'~ una > descobriment una @word-needed(de) / descobrint d'~ una / descobreix d'~ una @action-as-noun-with(-ment)
    naming-an-action.5:
      say: S la=DEFINITE suspensió=suspension@action-as-noun-with(-sió) del=of+DEFINITE servei=service-transport de=of ferri=ferry | V ha=PERFECT deixat=leave-in-state | O diversos=several>a-few pobles=village | C completament=completely aïllats=isolated .
      also: S V C O
    formal-links.1:
      say: M en_vista=in-view-of@formal-link-with(en_vista_de) dels=of+DEFINITE danys=damage estructurals=structural , | S la=DEFINITE biblioteca=library | V romandrà=remain:romandre+FUTURE | C tancada=closed | T indefinidament=indefinitely .
      also: S V (C T) M / S , M , V C T / M , S V T C
      not: en_vista dels > en_vista els @word-needed(de) / en_vista als @fixed-expression(en_vista_de) / en_vista de els @contraction(de,els)
    formal-links.2:
      say: R [ li=you+POLITE ] | V escric=write+i | M en_relació=with-regard-to@formal-link-with(en_relació_amb) amb=with la=DEFINITE factura=invoice | O2 que=RELATIVE | V2 va=PAST+you enviar=send | T2 la=DEFINITE setmana=week passada=last-previous .
      clauses: 2=in-M
      also: R V M O2 T2 V2
    formal-links.3:
      say: M a_causa=owing-to@formal-link-with(a_causa_de) d'~=of una=INDEFINITE avaria=malfunction tècnica=technical , | V hem=PERFECT+we hagut=must d'~=must+PART | Vb ajornar=postpone | O la=DEFINITE [ seva=your+POLITE ] cita=appointment .
      also: V Vb O M
      not: a_causa d'~ una > a_causa una @word-needed(de) / a_causa a una @fixed-expression(a_causa_de) / perquè una @word-for-this-sense(a_causa_de,perquè)
    formal-links.4:
      say: M d'acord=in-accordance-with@formal-link-with(d'acord_amb) amb=with les=DEFINITE noves=new normes=rule , | S tots=all els=DEFINITE sol·licitants=applicant | V han=must de=must+PART | Vb complir=meet-satisfy | O els=DEFINITE mateixos=same criteris=criterion .
      also:
        - S V Vb O , M / S , M , V Vb O
        - d'acord amb les normes noves, tots els sol·licitants han de complir els mateixos criteris.
        - tots els sol·licitants han de complir els mateixos criteris, d'acord amb les normes noves.
      not: amb > a / en / per @fixed-expression(d'acord_amb)
    formal-links.5:
      say: M pel_que_fa=in-terms-of@formal-link-with(pel_que_fa_a) al=to+DEFINITE cost=cost-noun , | S la=DEFINITE diferència=difference entre=between les=DEFINITE dues=two opcions=option | V és=be | C insignificant=negligible .
      also: S V C M / S , M , V C
    story.1:
      say: S l'~=DEFINITE informe=report de=of la=DEFINITE Nina=nina | V mostrava=show:mostrar+IMPERFECT | L2 que=that-clause | S2 l'~=DEFINITE eliminació=removal de=of la=DEFINITE vegetació=vegetation silvestre=wild:silvestre | V2 era=be+IMPERFECT | C2 perjudicial=detrimental | M2 per_a=for>to les=DEFINITE abelles=bee de=of la=DEFINITE ciutat=town .
      clauses: 2=O
    story.2:
      say: M en_vista=in-view-of d'~=of aquests=this resultats=result , | V recomano=recommend+i | Vb crear=create | O un=INDEFINITE prat=meadow | P2 on=where-link | V2 puguin=can+SUBJUNCTIVE | V2b prosperar=flourish | S2 les=DEFINITE flors_silvestres=wildflower .
      clauses: 2=in-O
    story.3:
      say: M a_causa=owing-to de=of les=DEFINITE limitacions=constraint econòmiques=financial , | S la=DEFINITE ciutat=town | X només=only | V va=PAST poder=can | Vb oferir=offer | O un=INDEFINITE premi=prize al=to+DEFINITE jardí=garden amb=with més=most abelles=bee .
    story.4:
      say: T després_d'~=after una=INDEFINITE inspecció=inspection metòdica=methodical de=of quaranta=forty jardins=garden , | S el=DEFINITE jurat=judge-contest:el_jurat | V va=PAST anunciar=announce | O la=DEFINITE seva=their decisió=decision .
    story.5:
      say: S el=DEFINITE guanyador=winner | V va=PAST ser=be | C l'~=DEFINITE Omar=omar , | S2 que=RELATIVE | X2 simplement=simply | V2 s'~=REFLEXIVE havia=PAST_PERFECT oblidat=forget | V2b de=LINKER tallar=cut | O2 l'~=DEFINITE herba=grass | T2 des_de=since l'~=DEFINITE abril=april .
      clauses: 2=in-C
  questions:
    - Per què la ciutat no va crear cap prat? | No tenia prou diners. | No tenia terrenys. | Dubtava de l'informe.
    - Per què va guanyar l'Omar? | No havia tallat l'herba. | Havia plantat rosers. | Havia comprat abelles.

careful-claims:
  title: Afirmacions prudents
  patterns:
    tendencies-and-appearances:
      name: Descriure tendències i aparences
      shape:
        - S tendeix a Vb
        - sembla que S V
      notes: tendency-with(tendir_a) tendency-with(soler) seeming-with(semblar)
    partial-denial:
      name: Negar només una part d'una idea
      shape:
        - S no V necessàriament C
        - no és que V
        - no tot … V
      notes: partial-denial-with(no_necessàriament) partial-denial-with(no_és_que) verb-form-after(no_és_que,SUBJUNCTIVE)
  sentences:
    tendencies-and-appearances.1:
      say: S les=DEFINITE persones=person>people amb=with feines=job sedentàries=sedentary | V tendeixen=tend@tendency-with(tendir_a) | Vb a=to patir=suffer | O mal=pain:el_mal d'~=of esquena=back-body i=and fatiga=fatigue .
      also: les persones amb feines sedentàries tendeixen a patir fatiga i mal d'esquena.
      not: a patir > patir / de patir @verb-takes-preposition(tendir,a) / a patint @verb-form-after(a,INFINITIVE)
    tendencies-and-appearances.2:
      say: V sembla=seem@seeming-with(sembla_que) | L2 que=that-clause | S2 el=DEFINITE nou=new medicament=medicine | V2 alleuja=alleviate | O2 el=DEFINITE dolor=pain | L3 sense=without | V3 causar=cause+INFINITIVE | O3 efectes_secundaris=side-effect greus=serious:greu .
      clauses: 2=S 3=under-2
      also:
        - S2 V L2 V2 O2 L3 V3 O3
        - sembla que el medicament nou alleuja el dolor sense causar efectes secundaris greus.
        - sembla que el nou medicament alleuja el dolor sense causar greus efectes secundaris.
    tendencies-and-appearances.3:
      say: V tendeixo=tend+i@tendency-with(tendir_a) | Vb a=to confiar=trust | O en=in la=DEFINITE [ meva=my ] intuïció=intuition | L2 quan=when-link | V2 he=must+i de=must+PART | V2b decidir=decide | M2 de_pressa=quickly .
      also: L2 V2 V2b M2 , V Vb O
      not: a confiar > confiar / de confiar @verb-takes-preposition(tendir,a) / a confiant @verb-form-after(a,INFINITIVE)
    tendencies-and-appearances.4:
      say: S aquest=this quadre=painting | V sembla=seem@seeming-with(semblar) | Vb representar=portray | O una=INDEFINITE família=family de=of pagesos=peasant | S2 que=RELATIVE | V2 torna=return | P2 dels=from+DEFINITE camps=field .
      clauses: 2=in-O
      not: representar > a representar @word-not-needed(a) / representant / representat @verb-form-after(semblar,INFINITIVE)
    tendencies-and-appearances.5:
      say: S els=DEFINITE estudiants=student | V tendeixen=tend>be+likely@tendency-with(tendir_a) | M més=more | Vb a=to somiar_desperts=daydream | L2 quan=when-link | S2 les=DEFINITE classes=lesson | V2 són=be | C2 llargues=long i=and monòtones=monotonous .
      also:
        - L2 S2 V2 C2 , S V M Vb / S , L2 S2 V2 C2 , V M Vb
        - els estudiants tendeixen més a somiar desperts quan les classes són monòtones i llargues.
        - quan les classes són monòtones i llargues, els estudiants tendeixen més a somiar desperts.
        - S V Vb M L2 S2 V2 C2
    partial-denial.1:
      say: S els=DEFINITE materials=material cars=expensive | X no=not | V són=be | Xb necessàriament=necessarily@partial-denial-with(no_necessàriament) | C més=more duradors=durable | M que=than els=DEFINITE barats=cheap .
      also: S X Xb V C M / X Xb S V C M
      not: necessàriament > necessari / necessaris / necessitat @adverb-with(-ment)
    partial-denial.2:
      say: V no=not és=be@partial-denial-with(no_és_que) | L2 que=that-clause | V2 sigui=be+i+SUBJUNCTIVE | C2 cínica=cynical ; | X3 [ simplement=simply ] | V3 necessito=need+i | O3 proves=evidence creïbles=credible .
      clauses: 2=S 3=main
      also: V L2 V2 C2 ; V3 X3 O3
      not: que sigui > que ser / que seré @verb-form-after(no_és_que,SUBJUNCTIVE) / sigui @word-needed(que)
    partial-denial.3:
      say: X@negation-before-denied no=not@partial-denial-with(no_tot) | S tot=everything | O2 el_que=RELATIVE | S2 una=INDEFINITE empresa=company | V2 pot=can | V2b fer=do | M2 legalment=legally | V és=be | C ètic=ethical .
      clauses: 2=in-S
      also:
        - X S O2 (V2 V2b (M2 S2) / S2 (M2 V2) V2b / M2 V2 V2b S2) V C / X V C S O2 S2 V2 V2b M2
        - X V C S O2 V2 V2b (M2 S2)
      not: no tot el_que > no tot que / no tot què @word-needed(el_que) / no cada el_que @word-for-this-sense(tot,cada)
    partial-denial.4:
      say: V no=not estem=be:estar+we | M del_tot=entirely@partial-denial-with(no_del_tot) | C convençuts=convinced | L2 que=that-clause | S2 els=DEFINITE avantatges=advantage | V2 superin=outweigh+SUBJUNCTIVE | O2 els=DEFINITE inconvenients=drawback .
      clauses: 2=O
      also: V C M L2 S2 V2 O2
    partial-denial.5:
      say: S els=DEFINITE experts=expert més=most entesos=knowledgeable | X@negation-before-denied no=not | T sempre=always@partial-denial-with(no_sempre) | V són=be | C els=DEFINITE millors=good+SUPERLATIVE mestres=teacher .
      also: S X V T C / X T S V C
    story.1:
      say: C neguitós=apprehensive , | S en=DEFINITE Leo=leo | V va=PAST demanar=ask-request | R a=to la=DEFINITE Sara=sara | O una=INDEFINITE opinió=opinion sincera=candid sobre=about el=DEFINITE primer=first capítol=chapter de=of la=DEFINITE seva=his novel·la=novel .
    story.2:
      say: V no=not és=be | L2 que=that-clause | S2 el=DEFINITE capítol=chapter | V2 sigui=be+SUBJUNCTIVE | C2 dolent=bad , | L3 però=but | S3 la=DEFINITE teva=your protagonista=heroine | V3 tendeix=tend | V3b a=to ser=be | C3 terriblement=terribly sarcàstica=sarcastic .
      clauses: 2=S 3=main
    story.3:
      say: S això=that | V no=not és=be | X necessàriament=necessarily | C un=INDEFINITE defecte=flaw , | L2 ja_que=because:ja_que | X2 també=also | V2 salva=save+she | O2 vides=life | T2 cada=every dia=day .
    story.4:
      say: S la=DEFINITE Sara=sara | V va=PAST continuar=continue | Vb llegint=read+GERUND | L2 i=and | V2 va=PAST descobrir=discover | L3 que=that-clause | S3 la=DEFINITE protagonista=heroine | V3 tenia=have+IMPERFECT | O3 un=INDEFINITE marit=husband despistat=forgetful amb=with una=INDEFINITE guitarra=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X ben_mirat=on-reflection , | V sembla=seem+she | C una=INDEFINITE dona=woman molt=very perspicaç=perceptive i=and amb=with una=INDEFINITE paciència=patience immensa=immense .
  questions:
    - Què critica la Sara al principi? | El sarcasme de la protagonista. | La lentitud de la trama. | Les descripcions llargues.
    - Per què canvia d'opinió, la Sara? | Es reconeix en el personatge. | En Leo reescriu el capítol. | L'Omar elogia el llibre.

negotiating:
  title: Negociar
  patterns:
    setting-terms:
      name: Fixar les condicions d'un acord
      shape:
        - S V a condició que S V
        - S V sempre que S V
      notes: provided-with(a_condició_que) verb-form-after(a_condició_que,SUBJUNCTIVE)
    taking-precautions:
      name: Prevenir el que pot anar malament
      shape:
        - S V per si S V
        - S V ; si no , S V
      notes: in-case-with(per_si) otherwise-with(si_no)
      forms:
        - per si = per si de cas
        - si no = altrament
  sentences:
    setting-terms.1:
      say: V signarem=sign+we+FUTURE | O el=DEFINITE contracte=contract | L2 a_condició_que=on-condition-that@provided-with(a_condició_que) | V2 arregli=repair+you+POLITE+SUBJUNCTIVE | O2 les=DEFINITE canonades=plumbing .
      also: L2 V2 O2 , V O
      not: arregli > arregla / arreglarà / arreglar @verb-form-after(a_condició_que,SUBJUNCTIVE)
    setting-terms.2:
      say: R et=you | V canviaré=swap+i+FUTURE | O el=DEFINITE torn=shift , | L2 sempre_que=provided-that@provided-with(sempre_que) | V2 avisis=tell:avisar+you+SUBJUNCTIVE | T2 abans=beforehand | O2 l'~=DEFINITE encarregada=manager+FEMININE .
      also: R V O , L2 (T2 V2-O2) / L2 (T2 V2 O2 / V2 (T2 O2)) , R V O
    setting-terms.3:
      say: S els=DEFINITE visitants=visitor | V poden=may-allowed | Vb entrar=enter | P al=to+DEFINITE laboratori=laboratory | L2 a_condició_que=on-condition-that@provided-with(a_condició_que) | V2 compleixin=comply+they+SUBJUNCTIVE | O2 les=DEFINITE normes=rule de=of seguretat=safety .
      also:
        - L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P
        - L2 S V2 O2 , V Vb P
      not: compleixin > compleixen / compliran / complir @verb-form-after(a_condició_que,SUBJUNCTIVE)
    setting-terms.4:
      say: V va=PAST+she llegar=bequeath | O la=DEFINITE seva=her casa=house | R a=to la=DEFINITE ciutat=town | L2 a_condició_que=on-condition-that@provided-with(a_condició_que) | V2 es=REFLEXIVE convertís=become:convertir-se+it+PAST+SUBJUNCTIVE | C2 en=in [ una=INDEFINITE ] biblioteca=library .
      also:
        - V R O L2 V2 C2 / L2 V2 C2 , V O R
        - va llegar casa seva a la ciutat a condició que es convertís en una biblioteca.
        - va llegar a la ciutat casa seva a condició que es convertís en una biblioteca.
        - va llegar la casa a la ciutat a condició que es convertís en una biblioteca.
        - va llegar a la ciutat la casa a condició que es convertís en una biblioteca.
    setting-terms.5:
      say: S el=DEFINITE banc=bank | V finançarà=finance-verb+FUTURE | O el=DEFINITE projecte=project , | L2 sempre_que=provided-that@provided-with(sempre_que) | O2 el=it | V2@verb-before-new-subject supervisi=oversee+SUBJUNCTIVE | S2@new-subject-last un=INDEFINITE enginyer=engineer experimentat=experienced .
      also:
        - S V O , L2 S2 O2 V2 / L2 (O2-V2 S2) , S V O
        - sempre que un enginyer experimentat supervisi el projecte, el banc el finançarà.
      not: supervisi > supervisa / supervisarà / supervisar @verb-form-after(sempre_que,SUBJUNCTIVE)
    taking-precautions.1:
      say: V conservi=keep+IMPERATIVE+POLITE | O una=INDEFINITE còpia=copy de=of l'~=DEFINITE acord=agreement | L2 per_si=in-case@in-case-with(per_si) | S2 el=DEFINITE contractista=contractor | V2 canvia_d'opinió=change-mind .
      also: L2 S2 V2 , V O / V O L2 V2 S2
      not: per_si > per / en_cas / per_a @in-case-with(per_si)
    taking-precautions.2:
      say: V hem=must+we de=must+PART | Vb confirmar=confirm | O la=DEFINITE reserva=booking | T avui=today ; | L2 si_no=otherwise@otherwise-with(si_no) , | V2 perdrem=forfeit+we+FUTURE | O2 la=DEFINITE paga_i_senyal=deposit .
      clauses: 2=main
      also: (T V Vb O / V Vb T O) ; L2 , V2 O2
      not: si_no > sinó @word-for-this-sense(si_no,sinó) / tret_que / per_si @otherwise-with(si_no)
    taking-precautions.3:
      say: V he=PERFECT+i portat=bring | O unes_quantes=a-few mostres=sample | L2 per_si=in-case@in-case-with(per_si) | S2 els=DEFINITE clients=client | V2 volen=want | V2b comparar=compare | O2 [ els=DEFINITE ] colors=color .
      also: L2 S2 V2 V2b O2 , V O
      not: volen > vulguin @verb-form-after(per_si,INDICATIVE) / voldran / voldrien @verb-form-after(per_si,PRESENT)
    taking-precautions.4:
      say: P en=at aquest=this mercat=market | V has=must+you de=must+PART | Vb regatejar=haggle ; | L2 si_no=otherwise@otherwise-with(si_no) , | V2 pagaràs=pay+you+FUTURE | O2 el_doble=twice:el_doble .
      clauses: 2=main
      also: V Vb P ; L2 , V2 O2
    taking-precautions.5:
      say: X [ si_us_plau=please ] , | V formulin=formulate+IMPERATIVE+POLITE+PLURAL | M clarament=clearly | O els=DEFINITE [ seus=your+POLITE ] requisits=requirement ; | L2 altrament=otherwise:altrament@otherwise-with(altrament) , | V2 hi_haurà=exist+FUTURE | O2 malentesos=misunderstanding | T2 des_del=since+DEFINITE>from començament=outset .
      clauses: 2=main
      also: (X , V (M O) / V (M O) , X) ; L2 , (V2-O2 T2)
    story.1:
      say: S la=DEFINITE Mia=mia | V volia=want+IMPERFECT | Vb llogar=rent-verb | O el=DEFINITE taller=workshop buit=empty del=of+DEFINITE senyor_Silva=mr-silva , | L2 però=but | V2 temia=fear-verb+IMPERFECT | L3 que=that-clause | S3 el=DEFINITE preu=price | V3 fos=be+PAST+SUBJUNCTIVE | C3 prohibitiu=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V va=PAST+she preparar=prepare | O un=INDEFINITE discurs=speech molt=very elaborat=elaborate | L2 per_si=in-case | V2 havia=must+she+IMPERFECT de=must+PART | V2b regatejar=haggle | M2 amb=with ell=he .
    story.3:
      say: O el=it | V pot=may-allowed+you+POLITE | Vb fer_servir=use | M de_franc=for-free , | L2 a_condició_que=on-condition-that | T2 els=DEFINITE diumenges=sunday | V2 prengui=drink:prendre+you+SUBJUNCTIVE | O2 el=DEFINITE te=tea | M2 amb=with mi=i .
    story.4:
      say: R m'~=i | V ha=must+you+POLITE de=must+PART | Vb deixar=let | Vc portar=bring | O el=DEFINITE pastís=cake ; | L2 si_no=otherwise , | V2 no=not puc=can+i | V2b acceptar=accept | O2 la=DEFINITE seva=your+POLITE oferta=offer-noun .
      clauses: 2=main
    story.5:
      say: S el=DEFINITE te=tea dels=of+DEFINITE diumenges=sunday | V va=PAST esdevenir=become:esdevenir | C l'~=DEFINITE única=only-adj cita=appointment | P2 a=to>for la_qual=RELATIVE | S2 la=DEFINITE Mia=mia | V2 no=not arribava=arrive+IMPERFECT>be+arrive | T2 mai=never | T2b tard=late-adv>late .
      clauses: 2=in-C
  questions:
    - Què vol a canvi el senyor Silva? | Companyia els diumenges. | Ajuda al jardí. | Un lloguer baix.
    - En què insisteix la Mia? | A portar el pastís. | A pintar les parets. | A signar un contracte.

drama:
  title: Dramatisme
  patterns:
    instant-succession:
      name: Un fet just després d'un altre
      shape:
        - tot just havia V+t quan S va V
        - amb prou feines havia V+t quan S va V
      notes: as-soon-as-with(tot_just) earlier-past-with(havia)
    not-until-then:
      name: Remarcar que una cosa no passa fins a un cert moment
      shape:
        - només després de V , S V
        - S no V fins que S V
      notes: only-after-with(només_després_de) until-with(fins_que) empty-negative(fins_que)
  sentences:
    instant-succession.1:
      say: T tot_just=no-sooner@as-soon-as-with(tot_just) | V havíem=PAST_PERFECT+we pujat=climb | P a=to>into la=DEFINITE canoa=canoe | L2 quan=when-link>than | V2 es=REFLEXIVE va=PAST+it començar=begin | V2b a=to enfonsar=sink-verb .
      also: havíem tot just pujat a la canoa quan es va començar a enfonsar.
      not: havíem > hem / haguéssim / hauríem @earlier-past-with(havíem)
    instant-succession.2:
      say: S la=DEFINITE tempesta=storm | T tot_just=no-sooner@as-soon-as-with(tot_just) | V havia=PAST_PERFECT arribat=reach | P a=to la=DEFINITE ciutat=town | L2 quan=when-link>than | S2 els=DEFINITE llums=light-lamp | V2 van=PAST començar=begin | V2b a=to parpellejar=flicker .
      also:
        - (S T V / T V S / T S V) P L2 (S2 V2-V2b)
        - la tempesta havia tot just arribat a la ciutat quan els llums van començar a parpellejar.
    instant-succession.3:
      say: T amb_prou_feines=hardly@as-soon-as-with(amb_prou_feines) | V havia=PAST_PERFECT+i obert=open | O la=DEFINITE reixa=gate | L2 quan=when-link | O2 em=i | V2@verb-before-new-subject va=PAST atacar=attack | S2@new-subject-last una=INDEFINITE oca=goose ferotge=ferocious .
      also:
        - T V O L2 S2 O2 V2
        - amb prou feines havia obert la reixa quan una ferotge oca em va atacar.
      not: havia obert > he obert / hagués obert @earlier-past-with(havia) / havia obrir @verb-form-after(havia,PARTICIPLE)
    instant-succession.4:
      say: T tot_just=no-sooner@as-soon-as-with(tot_just) | V havien=PAST_PERFECT+they comprat=buy | O les=DEFINITE accions=share-stock | L2 quan=when-link>than | S2 el=DEFINITE preu=price | V2 va=PAST caure_en_picat=plummet .
      also:
        - T V O L2 V2 S2
        - havien tot just comprat les accions quan el preu va caure en picat.
      not: havien > han / haguessin / hauran @earlier-past-with(havien)
    instant-succession.5:
      say: S [ en=DEFINITE ] Tom=tom | T amb_prou_feines=barely@as-soon-as-with(amb_prou_feines) | V havia=PAST_PERFECT posat=put | O el=DEFINITE peix=fish | P a=at>on taula=table | L2 quan=when-link | S2 el=DEFINITE gat=cat | V2 s'~=REFLEXIVE hi=on+it va=PAST abraonar=pounce .
      also: (T S) V (O P) L2 S2 V2
    not-until-then.1:
      say: L2 només=only@only-after-with(només_després_de) després_d'~=after | V2 haver=PERFECT+INFINITIVE pagat=pay | V vaig=PAST+i veure=see>realize | C3 com=how d'~=LINKER ingenu=naive | V3 havia=PAST_PERFECT+i estat=be .
      clauses: 3=O
      also:
        - V C3 V3 L2 V2
        - només vaig veure com d'ingenu havia estat després d'haver pagat.
        - només després d'haver pagat vaig veure com havia estat d'ingenu.
      not: haver pagat > hagi pagat / he pagat @verb-form-after(després_de,INFINITIVE) / haver pagant @verb-form-after(haver,PARTICIPLE)
    not-until-then.2:
      say: V no=not vam=PAST+we veure=see | O la=DEFINITE silueta=silhouette del=of+DEFINITE castell=castle | L2 fins_que=until:fins_que@only-after-with(no_…_fins_que) | V2 [ no=not@empty-negative(fins_que) ] [ es=REFLEXIVE ] va=PAST escampar=clear-disperse | S2 la=DEFINITE boira=fog .
      also: V O L2 S2 V2 / L2 (V2 S2) , V O
      not: fins_que > fins / fins_a / fins_de @until-with(fins_que)
    not-until-then.3:
      say: T només=only@only-after-with(només_després_de) després_d'~=after una=INDEFINITE llarga=long investigació=investigation | S el=DEFINITE director=director | V va=PAST admetre=admit | L2 que=that-clause | V2 havia=PAST_PERFECT acceptat=accept>take | O2 suborns=bribe .
      clauses: 2=O
      also:
        - T V S L2 V2 O2 / S V L2 V2 O2 T
        - el director només va admetre que havia acceptat suborns després d'una llarga investigació.
        - només després d'una investigació llarga el director va admetre que havia acceptat suborns.
    not-until-then.4:
      say: S aquestes=this llavors=seed | V no=not germinaran=sprout+FUTURE | L2 fins_que=until:fins_que@only-after-with(no_…_fins_que) | S2 la=DEFINITE terra=soil | V2 [ no=not@empty-negative(fins_que) ] sigui=be+SUBJUNCTIVE | C2 prou=enough calenta=warm .
      also: L2 S2 V2 C2 , (S V) / S V L2 V2 C2 S2
      not: sigui > és / seria / ser @subjunctive-for-future(fins_que)
    not-until-then.5:
      say: X2@particle-first(només) només=only@only-after-with(només_quan) | L2 quan=when-link | V2 arribeu=reach+you-plural+SUBJUNCTIVE | P2 al=to+DEFINITE cim=summit | V veureu=see+you-plural+FUTURE | O tot=all>whole el=DEFINITE panorama=panorama .
      also: (X2 V-O) L2 V2 P2
    story.1:
      say: S en=DEFINITE Leo=leo | T tot_just=no-sooner | V havia=PAST_PERFECT arribat=reach | P al=to+DEFINITE pont=bridge | L2 quan=when-link>than | V2 va=PAST+he veure=see | O2 una=INDEFINITE mà=hand petita=small | P2 al=in+DEFINITE riu=river .
    story.2:
      say: V es=REFLEXIVE va=PAST+he llançar=plunge | M instintivament=instinctively | P a=to>into l'~=DEFINITE aigua=water gelada=icy | L2 i=and | V2 va=PAST lluitar=fight | M2 aferrissadament=fiercely | O2 contra=against el=DEFINITE corrent=current-water .
      clauses: 2=main
    story.3:
      say: L2 només=only després_de=after | V2 tornar=return+INFINITIVE>back | M2 nedant=swim | V es=REFLEXIVE va=PAST+he adonar=notice | L3 que=that-clause | V3 havia=PAST_PERFECT+he rescatat=rescue | O3 una=INDEFINITE nina=doll grossa=large:gros .
      clauses: 3=O
    story.4:
      say: S la=DEFINITE situació=situation | V semblava=seem+IMPERFECT | C ridícula=ludicrous , | L2 fins_que=until:fins_que | S2 la=DEFINITE filleta=daughter+small de=of la=DEFINITE Sara=sara | V2 va=PAST venir=come | M2 corrent=run | P2 cap_a=toward ell=he | M2b entre=among>in llàgrimes=tear .
    story.5:
      say: V ha=PERFECT+she estat=PROGRESSIVE buscant=search | O aquesta=this>that nina=doll | T tot=all el=DEFINITE dia=day , | L2 o_sigui_que=so:o_sigui_que | T2 ara=now | V2 ets=be+you | C2 el=DEFINITE seu=her heroi=hero-brave>hero+hero-brave .
      clauses: 2=main
  questions:
    - Què va treure del riu, en Leo? | Una nina. | Una criatura. | Un gos.
    - A qui va fer més feliç el rescat? | A la filla de la Sara. | A la germana petita d'en Tom. | A la cap de la Mia.

likeness:
  title: Semblances
  patterns:
    imagined-likeness:
      name: Comparar amb una cosa imaginada
      shape: S V com si S V+és
      notes: as-if-with(com_si) verb-form-after(com_si,SUBJUNCTIVE) past-form-for-unreal
      forms:
        - són → com si fossin
        - he dit → com si hagués dit
    drawing-a-parallel:
      name: Establir un paral·lelisme
      shape:
        - així com S V , S V
        - S V , igual que S V
      notes: just-as-with(així_com) parallel-halves
      forms:
        - així com = de la mateixa manera que
  sentences:
    imagined-likeness.1:
      say: V parla=talk+he | R als=to+DEFINITE [ seus=his ] companys=colleague | L2 com_si=as-if@as-if-with(com_si) | V2 fossin=be+they+PAST+SUBJUNCTIVE | C2 els=DEFINITE seus=his subordinats=subordinate .
      also: parla als seus companys com si fossin subordinats seus.
      not: fossin > són / siguin / serien @as-if-with(com_si_fossin)
    imagined-likeness.2:
      say: V va=PAST+she somriure=smile | M amb_suficiència=smugly , | L2 com_si=as-if@as-if-with(com_si) | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+she sabut=know | O2 la=DEFINITE resposta=answer-noun | T2 des_del=since+DEFINITE>from principi=beginning .
      also: V M , L2 (T2 V2) O2 / L2 V2 O2 T2 , V M
    imagined-likeness.3:
      say: M per_què=why | O em=i | V mires=look+you | L2 com_si=as-if@as-if-with(com_si) | V2 hagués=PAST_PERFECT+SUBJUNCTIVE+i dit=say | O2 alguna_cosa=something desconsiderada=insensitive ?
      not: hagués > he / hagi / hauria @as-if-with(com_si_hagués)
    imagined-likeness.4:
      say: S la=DEFINITE rentadora=washing-machine vella=old | V retruny=rumble | L2 com_si=as-if@as-if-with(com_si) | V2 passés=pass+PAST+SUBJUNCTIVE | S2 un=INDEFINITE tren=train | P2 per=through:per la=DEFINITE cuina=kitchen .
      also:
        - S V L2 (S2 V2 P2 / P2 V2 S2 / V2 P2 S2)
        - la vella rentadora retruny com si passés un tren per la cuina.
        - la vella rentadora retruny com si un tren passés per la cuina.
    imagined-likeness.5:
      say: V fem_servir=use+we | O [ l'~=DEFINITE ] aigua=water | L2 com_si=as-if@as-if-with(com_si) | S2 els=DEFINITE recursos=resource del=of+DEFINITE [ nostre=our ] planeta=planet | V2 fossin=be+PAST+SUBJUNCTIVE | C2 il·limitats=limitless .
      not: fossin > són / serien / siguin @as-if-with(com_si_fossin)
    drawing-a-parallel.1:
      say: L2 així_com=just-as@just-as-with(així_com) | S2 un=INDEFINITE corredor=runner | V2 necessita=need | O2 resistència=stamina , | S un=INDEFINITE escriptor=writer | V necessita=need | O paciència=patience .
      also:
        - S V O , L2 S2 V2 O2
        - L2 S2 V2 O2 , S , O ~V
      not: així_com > com_si @word-for-this-sense(així_com,com_si) / tan_com / mateix_que @just-as-with(així_com)
    drawing-a-parallel.2:
      say: L2 així_com=just-as@just-as-with(així_com) | S2 una=INDEFINITE cançó=song | V2 pot=can | V2b evocar=evoke | O2 records=memory-recollection , | S una=INDEFINITE olor=smell-noun familiar=familiar | X també=also>thus | O ho=it@stand-in-word(ho) | V pot=can | Vb fer=do .
      also: L2 S2 V2 V2b O2 , (X O V Vb S / X S O V Vb / S O V Vb X)
    drawing-a-parallel.3:
      say: L2 de_la_mateixa_manera_que=just-as:de_la_mateixa_manera_que@just-as-with(de_la_mateixa_manera_que) | S2 els=DEFINITE paràsits=parasite | V2 debiliten=weaken | O2 un=INDEFINITE arbre=tree , | S l'~=DEFINITE engany=deceit | V debilita=weaken | O una=INDEFINITE amistat=friendship .
      also:
        - S V O L2 S2 V2 O2
        - S , L2 S2 V2 O2 , V O
      not: debiliten > debilitin / debilitessin @form-needed(INDICATIVE) / debilita @verb-agrees
    drawing-a-parallel.4:
      say: L2 així_com=just-as@just-as-with(així_com) | S2 [ jo=i ] | V2 vaig=PAST+i aprendre=learn | M2 de=from la=DEFINITE meva=my predecessora=predecessor+FEMININE , | S [ vostè=you+POLITE ] | V aprendrà=learn+FUTURE | M de=from mi=i .
      also: S V M , L2 S2 V2 M2
    drawing-a-parallel.5:
      say: S els=DEFINITE nens=child | V depenen=rely | O dels=of+DEFINITE pares=parent | M per=so-that:per sentir-se=feel>reassurance segurs=safe>reassurance , | L2 igual_que=just-as:igual_que@just-as-with(igual_que) | S2 les=DEFINITE plantes=plant | V2 [ depenen=rely ] | O2 de=of la=DEFINITE llum=light .
      also: L2 S2 V2 O2 , S V O M / M , S V O , L2 S2 V2 O2
      not: igual_que > igual_de / tan_com @just-as-with(igual_que) / com_si @word-for-this-sense(igual_que,com_si)
    story.1:
      say: S la=DEFINITE nova=new aprenenta=apprentice+FEMININE d'~=of en=DEFINITE Tom=tom | V mirava_fixament=stare+IMPERFECT | O la=DEFINITE seva=her salsa=sauce cremada=burn | L2 com_si=as-if | V2 s'~=REFLEXIVE hagués=PAST_PERFECT+SUBJUNCTIVE acabat=end-verb | S2 el=DEFINITE món=world .
    story.2:
      say: L2 així_com=just-as | S2 un=INDEFINITE nen=child | V2 aprèn=learn | V2b a=to caminar=walk | M2 caient=fall+GERUND , | S un=INDEFINITE cuiner=cook-noun | V aprèn=learn | M a_còpia_d'~=through:a_còpia_de errors=mistake .
    story.3:
      say: V va=PAST+he treure=take-out | O una=INDEFINITE paella=frying-pan completament=completely negra=black , | V2 aguantant=hold+GERUND | O2 ~-la=it | L3 com_si=as-if | V3 fos=be+it+PAST+SUBJUNCTIVE | C3 una=INDEFINITE pedra=rock:la_pedra>gem preciosa=precious .
      clauses: 3=under-2
    story.4:
      say: O@emphasis-first aquesta=this | Ob la=it>this+it@pronoun-repeats-noun(la) | V vaig=PAST+i cremar=burn | T el=DEFINITE meu=my primer=first dia=day de=of>as cuiner=cook-noun , | L2 i=and | S2 els=DEFINITE bombers=firefighter | V2 van=PAST haver=must de=must+PART | V2b venir=come | T2 dues_vegades=twice .
      clauses: 2=main
    story.5:
      say: S ella=she | V va=PAST riure=laugh | L2 i=and | V2 va=PAST tornar=return>again | V2b a=to començar=begin , | L3 i=and | T3 ara=now | S3 dues=two paelles=frying-pan negres=black | V3 pengen=hang | P3 damunt=over dels=of+DEFINITE fogons=stove .
      clauses: 2=main 3=main
  questions:
    - Per què estava disgustada l'aprenenta? | Havia cremat una salsa. | Havia trencat un plat. | En Tom l'havia escridassada.
    - Qui havia fet malbé la paella vella? | En Tom. | L'Omar. | La Nina.

degrees:
  title: Graus
  patterns:
    even-less-likely:
      name: Descartar una cosa encara menys probable
      shape: S no V O , i encara menys …
      notes: let-alone-with(i_encara_menys) repeat-left-out
    correcting-an-impression:
      name: Corregir una impressió falsa
      shape:
        - lluny de V , S V
        - S no V tant … com …
      notes: far-from-with(lluny_de) not-so-much-with(no_tant_…_com)
  sentences:
    even-less-likely.1:
      say: S [ l'~=DEFINITE ] Omar=omar | X amb_prou_feines=barely | V sap=know>can | Vb bullir=boil | O un=INDEFINITE ou=egg , | L2 [ i=and ] encara_menys=let-alone@let-alone-with(encara_menys) | V2 preparar=prepare | O2 un=INDEFINITE sopar=dinner elaborat=elaborate .
      clauses: 2=main
      also:
        - S V X Vb O , L2 V2 O2
        - l'Omar amb prou feines sap bullir un ou, i encara menys preparar un elaborat sopar.
      not: encara_menys preparar > encara_més preparar / almenys preparar @let-alone-with(encara_menys) / encara_menys preparant @form-needed(INFINITIVE)
    even-less-likely.2:
      say: V no=not tinc=have+i | O temps=time | L2 de=of | V2 llegir=read+INFINITIVE | O2 la=DEFINITE sinopsi=synopsis , | O2b [ i=and ] encara_menys=let-alone@let-alone-with(encara_menys) el=DEFINITE guió=screenplay sencer=whole .
      not: encara_menys > encara_més / almenys / menys_que @let-alone-with(encara_menys)
    even-less-likely.3:
      say: V no=not ens=REFLEXIVE podem=can+we | Vb permetre=afford | O un=INDEFINITE pis=apartment als_afores=suburban , | Ob [ i=and ] encara_menys=let-alone@let-alone-with(encara_menys) una=INDEFINITE casa=house a=at>on primera_línia_de_mar=waterfront .
    even-less-likely.4:
      say: S ni_tan_sols=not+even un=INDEFINITE professional=professional-noun | V [ no=not ] podria=can+CONDITIONAL | Vb treballar=work | M amb=with tanta=so-degree+much>such precisió=precision , | Sb@repeat-left-out [ i=and ] encara_menys=let-alone@let-alone-with(encara_menys) un=INDEFINITE aficionat=amateur .
      also: S , Sb , V Vb M
      not: encara_menys > encara_més / almenys / encara_que @let-alone-with(encara_menys)
    even-less-likely.5:
      say: X no=not | V va=PAST+he mostrar=show:mostrar | T mai=never | O cap=none>any remordiment=remorse , | L2 [ i=and ] encara_menys=let-alone@let-alone-with(encara_menys) | V2 es=REFLEXIVE va=PAST disculpar=apologize | M2 pel=for+DEFINITE seu=his comportament=behavior inexcusable=inexcusable .
      clauses: 2=main
      also:
        - T X V O , L2 V2 M2
        - T V O , L2 V2 M2 ~X
        - no va mostrar mai cap remordiment, i encara menys es va disculpar pel seu inexcusable comportament.
        - no va mai mostrar cap remordiment, i encara menys es va disculpar pel seu comportament inexcusable.
        - X V O T , L2 V2 M2
        - mai no va mostrar cap remordiment, i encara menys es va disculpar pel seu inexcusable comportament.
    correcting-an-impression.1:
      say: L2 lluny_de=far-from@far-from-with(lluny_de) | V2 ser=be+INFINITIVE | C2 hostils=hostile , | S els=DEFINITE vilatans=villager | O ens=we | V van=PAST convidar=invite | Vb a=to compartir=share | Ob el=DEFINITE seu=their àpat=meal .
      also: S , L2 V2 C2 , O V Vb Ob
      not: ser > sent / eren / siguin @verb-form-after(lluny_de,INFINITIVE)
    correcting-an-impression.2:
      say: S el=DEFINITE valor=value d'~=of aquest=this anell=ring | X no=not | V és=be | C tant=so-degree+much@not-so-much-with(no_tant_…_com) econòmic=financial | Cb com=as sentimental=sentimental .
      also: S V X C Cb
      not: tant econòmic com > tant econòmic que / tant econòmic de @fixed-pair(tant,com) / molt econòmic com @not-so-much-with(no_tant_…_com)
    correcting-an-impression.3:
      say: L2 lluny_d'~=far-from@far-from-with(lluny_de) | V2 estalviar=save-economize+INFINITIVE | O2 temps=time , | S aquests=this tràmits=procedure burocràtics=bureaucratic | R [ ens=we>our ] | V compliquen=complicate | M enormement=enormously | O la=DEFINITE feina=work-noun .
      also: (L2 V2 O2 , S / S , L2 V2 O2 ,) R V (M O)
    correcting-an-impression.4:
      say: S el=DEFINITE seu=her èxit=success | X no=not | V ve=come | M tant=so-degree+much@not-so-much-with(no_tant_…_com) de=from la=DEFINITE sort=luck | Mb com=as de=from la=DEFINITE feina=work-noun conscienciosa=conscientious .
      also: S V X M Mb
      not: tant > tan @word-for-this-sense(tant,tan) / tanta @word-never-changes(tant) / molt @fixed-pair(tant,com)
    correcting-an-impression.5:
      say: L2 lluny_de=far-from@far-from-with(lluny_de) | V2 ser=be+INFINITIVE | C2 superficial=superficial , | S el=DEFINITE seu=your+POLITE llibre=book | V planteja=raise-question | O preguntes=question profundes=profound sobre=about la=DEFINITE injustícia=injustice .
      also:
        - S , L2 V2 C2 , V O
        - lluny de ser superficial, el seu llibre planteja profundes preguntes sobre la injustícia.
    story.1:
      say: T abans_de=before la=DEFINITE seva=her primera=first conferència=lecture pública=public , | S la=DEFINITE Nina=nina | V no=not podia=can+IMPERFECT | Vb relaxar=relax ~-se=REFLEXIVE , | L2 i=and encara_menys=let-alone | V2 dormir=sleep .
      clauses: 2=main
    story.2:
      say: X no=not | E em=i | V fa=make>be | O tanta=so-degree+much por=fear>afraid | S parlar=speak | Sb com=as les=DEFINITE preguntes=question d'~=of aquell=that professor=professor excèntric=eccentric .
    story.3:
      say: M per_a=for>to consternació=dismay seva=her , | S el=DEFINITE professor=professor | V va=PAST arrufar_les_celles=frown | T durant_tota=throughout la=DEFINITE conferència=lecture | L2 i=and | T2 després=then | V2 va=PAST aixecar=raise | O2 la=DEFINITE mà=hand .
      clauses: 2=main
    story.4:
      say: L2 lluny_de=far-from | V2 criticar=criticize+INFINITIVE | O2 la=DEFINITE seva=her recerca=research , | O la=it | V va=PAST+he qualificar=call-name:qualificar | C de=of lúcida=insightful | L3 i=and | V3 es=REFLEXIVE va=PAST oferir=offer | V3b@second-verb-follows a=to col·laborar=collaborate ~-hi=in+it .
      clauses: 3=main
    story.5:
      say: X només=only | V arrufava_les_celles=frown+he+IMPERFECT | L2 perquè=because | V2 s'~=REFLEXIVE havia=PAST_PERFECT+he deixat=leave-behind | O2 les=DEFINITE ulleres=glasses | P2 al=at+DEFINITE tren=train .
  questions:
    - Què es va oferir a fer el professor? | Treballar amb la Nina. | Publicar-li la conferència. | Corregir-li els errors.
    - Per què arrufava les celles, el professor? | No portava les ulleres. | No hi sentia bé. | Tenia mal de cap.
