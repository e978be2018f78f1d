emphasis:
  title: La mise en relief
  patterns:
    singling-out:
      name: Mettre en relief une personne ou une chose
      shape:
        - c’est C qui V O
        - c’est P que S V
      notes: single-out-with(c’est…_qui) single-out-with(c’est…_que)
      forms: vous m’avez rassurée → c’est vous qui m’avez rassurée
    leading-up:
      name: Amener l’idée principale
      shape:
        - ce qui V O , c’est C
        - ce que S V , c’est C
        - ce dont S V , c’est C
      notes: lead-up-with(ce_que) pronoun-repeats-noun(c’)
      forms: j’ai besoin de… → ce dont j’ai besoin
  sentences:
    singling-out.1:
      say: S c’~=this@single-out-with(c’est…_qui) | V est=be | C Nina=nina | S2 qui=RELATIVE+SUBJECT | V2 a=AUXILIARY trouvé=find+PAST | O2 le=DEFINITE fossile=fossil | P2 près=near du=of+DEFINITE vieux=old pont=bridge .
      clauses: 2=in-C
      also:
        - S V C S2 (V2 , P2 , O2 / , P2 , V2 O2)
        - P2 , S V C S2 V2 O2
      not: qui a > qu’~ a @word-for-this-sense(qui,que) / a @word-needed(qui) / qui elle a @word-not-needed(elle)
    singling-out.2:
      say: S c’~=this@single-out-with(c’est…_qui) | V est=be | C la=DEFINITE simplicité=simplicity de=of ce=this design=design | S2 qui=RELATIVE+SUBJECT | O2 le=it:le | V2 rend=make:rendre | C2 si=so-degree:si beau=beautiful .
      clauses: 2=in-C
    singling-out.3:
      say: S c’~=this@single-out-with(c’est…_qui) | V est=be | C vous=you+POLITE | S2 qui=RELATIVE+SUBJECT | O2 m’~=i | V2 avez=AUXILIARY@word-agrees-with(avez,vous) rassurée=reassure+PAST | L3 quand=when-link | S3 je=i | V3 voulais=want+IMPERFECT | V3b fermer=close | O3 le=DEFINITE studio=studio .
      clauses: 2=in-C 3=under-2
      also: L3 S3 V3 V3b O3 , S V C S2 O2 V2 / S V C S2 , L3 S3 V3 V3b O3 , O2 V2
      not: qui m’~ avez > qui m’~ a / qui m’~ ont @word-agrees-with(avez,vous) / que m’~ avez @word-for-this-sense(qui,que)
    singling-out.4:
      say: S c’~=this@single-out-with(c’est…_que) | V est=be | P à=at Tokyo=tokyo | L2 que=that-clause | S2 nous=we | V2 avons=AUXILIARY | V2b collaboré=collaborate+PAST | T2 pour_la_première_fois=first-time | O2 à=to>on un=INDEFINITE grand=large projet=project .
      also: S V P L2 (S2 V2 V2b O2 T2 / S2 V2 T2 V2b O2 / , T2 , S2 V2 V2b O2)
      not: que nous > qui nous / dont nous @single-out-with(c’est…_que) / nous @word-needed(que)
    singling-out.5:
      say: S ce=this@single-out-with(ce_sont…_qui) | V sont=be | C ses=his sarcasmes=sarcasm , | X@aside-after-phrase [ et=and ] non=not:non ses=his critiques=criticism , | S2 qui=RELATIVE+SUBJECT | V2 vexent=offend | O2 ses=his collègues=colleague .
      clauses: 2=in-C
      also: S V C S2 V2 O2 , X
    leading-up.1:
      say: O2@opener-first(ce_dont) ce=this>what@lead-up-with(ce_dont) dont=RELATIVE+of | S2 j’~=i | V2 ai=have>need besoin=need , | S c’~=this@pronoun-repeats-noun(c’) | V est=be | C [ d’~=of ] une=INDEFINITE pièce=room spacieuse=spacious avec=with une=INDEFINITE bonne=good aération=ventilation .
      clauses: 2=A
      also:
        - ce dont j’ai besoin est une pièce spacieuse avec une bonne aération.
        - une pièce spacieuse avec une bonne aération, c’est ce dont j’ai besoin.
        - une pièce spacieuse avec une bonne aération est ce dont j’ai besoin.
        - ce dont j’ai besoin, c’est d’une spacieuse pièce avec une bonne aération.
        - c’est une pièce spacieuse avec une bonne aération dont j’ai besoin.
      not: ce dont > ce quoi @word-for-this-sense(dont,quoi) / ce qui @word-for-this-sense(ce_dont,ce_qui) / dont @word-needed(ce)
    leading-up.2:
      say: O2@opener-first(ce_que) ce=this>what@lead-up-with(ce_que) que=RELATIVE+OBJECT | S2 nous=we | V2 admirons=admire | M2 le_plus=most | P2 chez=about:chez Nina=nina , | S c’~=this | V est=be | C sa=her résilience=resilience dans=in les=DEFINITE périodes=times-period difficiles=difficult .
      clauses: 2=A
      also:
        - P2 , O2 S2 V2 M2 , S V C / C , S V O2 S2 V2 M2 P2 / C V O2 S2 V2 M2 P2 / O2 S2 V2 M2 P2 V C ~S
        - O2 S2 V2 P2 M2 , S V C
        - c’est sa résilience dans les périodes difficiles que nous admirons le plus chez Nina.
        - chez Nina, c’est sa résilience dans les périodes difficiles que nous admirons le plus.
      not: ce que > ce qui @word-for-this-sense(ce_que,ce_qui) / quoi @word-for-this-sense(ce_que,quoi) / que @word-needed(ce)
    leading-up.3:
      say: S2@opener-first(ce_qui) ce=this>what@lead-up-with(ce_qui) qui=RELATIVE+SUBJECT | V2 inquiète=worry-someone | O2 les=DEFINITE chercheurs=researcher , | S c’~=this | V est=be | C la=DEFINITE perte=loss de=of biodiversité=biodiversity dans=in nos=our rivières=river .
      clauses: 2=A
      also:
        - C , S V S2 V2 O2 / C V S2 V2 O2 / S2 V2 O2 V C ~S
        - c’est la perte de biodiversité dans nos rivières qui inquiète les chercheurs.
      not: ce qui > ce qu’~ @word-for-this-sense(ce_qui,ce_que) / quoi @word-for-this-sense(ce_qui,quoi) / qui @word-needed(ce)
    leading-up.4:
      say: O2@opener-first(tout_ce_que) tout=all@lead-up-with(tout_ce_que) ce=this que=RELATIVE+OBJECT | S2 je=i | V2 veux=want | T2 après=after une=INDEFINITE réunion=meeting ennuyeuse=tedious , | S c’~=this | V est=be | C une=INDEFINITE promenade=walk-noun vivifiante=refreshing .
      clauses: 2=A
      also:
        - T2 , O2 S2 V2 , S V C / O2 S2 V2 , S V C T2 / C , S V O2 S2 V2 T2
        - tout ce que je veux après une ennuyeuse réunion, c’est une promenade vivifiante.
        - O2 S2 V2 T2 V C / T2 , O2 S2 V2 V C / O2 S2 V2 V C T2 / C V O2 S2 V2 T2 / T2 , C V O2 S2 V2 / T2 , C , S V O2 S2 V2 ~S
        - tout ce que je veux après une réunion ennuyeuse, c’est une vivifiante promenade.
        - tout ce que je veux après une ennuyeuse réunion, c’est une vivifiante promenade.
        - après une ennuyeuse réunion, tout ce que je veux, c’est une promenade vivifiante.
    leading-up.5:
      say: O2@opener-first(ce_que) ce=this>what@lead-up-with(ce_que) que=RELATIVE+OBJECT | S2 vous=you+POLITE | V2 devriez=should | V2b faire=do | T2 d’abord=first-adv , | S c’~=this | V est=be | V3 [ de=LINKER ] débrancher=unplug+INFINITIVE | O3 tous=all>every les=DEFINITE appareils=appliance de=of la=DEFINITE cuisine=kitchen .
      clauses: 2=A 3=C
      also:
        - (O2 S2 V2 T2 V2b / T2 , O2 S2 V2 V2b) , S V V3 O3 / O2 S2 V2 V2b , S V T2 V3 O3
        - O2 S2 V2 (V2b T2) V V3 O3 ~S
    story.1:
      say: T chaque=every matin=morning , | S monsieur_Silva=mr-silva | V découvrait=discover+IMPERFECT | L2 qu’~=that-clause | S2 un=INDEFINITE autre=other plant=seedling | V2 avait=AUXILIARY+IMPERFECT disparu=disappear+PAST | P2 de=from son=his jardin=garden .
      clauses: 2=O
    story.2:
      say: S je=i | V suis=be | C sûr=certain | L2 que=that-clause | S2 c’~=this | V2 est=be | C2 votre=your+POLITE chien=dog | S3 qui=RELATIVE | V3 détruit=destroy | O3 mes=my légumes=vegetable .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V accepta=agree-consent+AORIST | M@manner-after-verb à_contrecœur=reluctantly | Vb de=LINKER passer=spend-time | O une=INDEFINITE nuit=night bien=very:bien fraîche=chilly | V2 à=LINKER surveiller=watch:surveiller+INFINITIVE | O2 le=DEFINITE jardin=garden | M2 avec=with lui=he .
    story.4:
      say: O2@opener-first(ce_que) ce=this>what qu’~=RELATIVE | S2 ils=they | V2 virent=see+AORIST | T2 à=at minuit=midnight , | S c’~=this | V était=be+IMPERFECT | C une=INDEFINITE armée=army d’~=of escargots=snail | S3 qui=RELATIVE | V3 marchait=march-verb:marcher+IMPERFECT | P3 vers=toward les=DEFINITE laitues=lettuce .
      clauses: 2=A 3=in-C
    story.5:
      say: T le=DEFINITE lendemain=next+day:le_lendemain , | S le=DEFINITE chien=dog | V reçut=receive+AORIST | O des=INDEFINITE excuses=apology officielles=formal et=and un=INDEFINITE os=bone énorme=enormous .
  questions:
    - Qui détruisait les légumes ? | Des escargots. | Des pigeons. | Le chien de Tom.
    - Qu’est-ce que le chien a reçu en plus des excuses ? | Un os. | Une balle. | Une couverture.

whatever-happens:
  title: Quoi qu’il arrive
  patterns:
    no-matter-how:
      name: Dire que le degré n’y change rien
      shape:
        - S a beau V , S V
        - aussi C que S V , S V
      notes: no-matter-with(avoir_beau) no-matter-with(aussi…_que) verb-form-after(aussi…_que,SUBJUNCTIVE)
      forms:
        - tu me flattes → tu as beau me flatter
        - elle est plausible → aussi plausible qu’elle soit
    covering-every-case:
      name: Envisager tous les cas possibles
      shape:
        - quoi que S V , S V
        - où que S V , S V
        - que S V ou non , S V
      notes: no-matter-with(quoi_que) whether-or-not-with(que…_ou_non) form-needed(SUBJUNCTIVE)
      forms:
        - elle va → où qu’elle aille
        - quel est → quel que soit
  sentences:
    no-matter-how.1:
      say: S Sara=sara | V a=have>no-matter beau=no-matter:avoir_beau@no-matter-with(avoir_beau) | Vb être=be+INFINITIVE | C fatiguée=tired , | S2 elle=she | V2 est=be | T2 toujours=always | C2 pleine_de_tact=tactful | M2 avec=with ses=her patients=patient .
      clauses: 2=main
      also:
        - S2 V Vb C , S V2 T2 C2 M2 / S V Vb C , M2 , S2 V2 T2 C2
        - S V Vb C , S2 V2 T2 , M2 , C2
      not: beau être > belle être @word-never-changes(beau) / beau est @verb-form-after(avoir_beau,INFINITIVE) / beau d’~ être @word-not-needed(d’)
    no-matter-how.2:
      say: S tu=you | V auras=have+FUTURE>no-matter beau=no-matter:avoir_beau@no-matter-with(avoir_beau) | O me=i | Vb flatter=flatter+INFINITIVE , | S2 je=i | X2 ne=NEGATIVE | R2 te=you | V2 prêterai=lend+FUTURE | X2b pas=not | O2 ma=my voiture=car .
      clauses: 2=main
      also: S2 X2 R2 V2 X2b O2 , S V O Vb
      not: auras beau me flatter > seras beau me flatter @fixed-expression(avoir_beau) / auras beau me flattes @verb-form-after(avoir_beau,INFINITIVE) / auras beau de me flatter @word-not-needed(de)
    no-matter-how.3:
      say: S nous=we | V avons=have>no-matter beau=no-matter:avoir_beau@no-matter-with(avoir_beau) | Vb nettoyer=clean-verb+INFINITIVE | T souvent=often | O le=DEFINITE balcon=balcony , | S2 les=DEFINITE pigeons=pigeon | V2 reviennent=return | T2 toujours=always .
      clauses: 2=main
      also: S V (Vb O T / T Vb O) , S2 V2 T2
    no-matter-how.4:
      say: S un=INDEFINITE journaliste=journalist | V doit=must | Vb vérifier=check | O chaque=every rumeur=rumor , | C2@opener-first(aussi) aussi=so-degree:aussi>no-matter@no-matter-with(aussi…_que) plausible=plausible | L2@fixed-pair(aussi,que) qu’~=that-clause | S2 elle=it:elle | V2 paraisse=sound-verb+SUBJUNCTIVE .
      also: C2 L2 S2 V2 , S V Vb O
      not: paraisse > paraît / paraîtra / paraître @verb-form-after(aussi…_que,SUBJUNCTIVE)
    no-matter-how.5:
      say: C2@opener-first(aussi) aussi=so-degree:aussi>no-matter@no-matter-with(aussi…_que) intimidante=daunting | L2@fixed-pair(aussi,que) que=that-clause | S2 la=DEFINITE tâche=task | V2 puisse=may+SUBJUNCTIVE | V2b sembler=seem , | S ces=this femmes=woman | O la=it:la | V termineront=finish+FUTURE .
      also: C2 L2 V2 V2b S2 , S O V / S O V , C2 L2 (S2 V2-V2b)
      not: puisse > peut / pourra / pouvoir @verb-form-after(aussi…_que,SUBJUNCTIVE)
    covering-every-case.1:
      say: L2 quoi_qu’~=whatever@no-matter-with(quoi_que) | S2 il=PLACEHOLDER | V2 arrive=happen:arriver+SUBJUNCTIVE | P2 au=at+DEFINITE travail=work-noun , | S tu=you | V peux=can | T toujours=always | Vb te=REFLEXIVE confier=confide | R@receiver-after-verb à=to moi=i .
      also:
        - S V T Vb R , L2 S2 V2 P2 / P2 , L2 S2 V2 , S V T Vb R
        - S V T , L2 S2 V2 P2 , Vb R
      not: il arrive > il arrivera / il arriverait / il arriver @verb-form-after(quoi_que,SUBJUNCTIVE)
    covering-every-case.2:
      say: S2@opener-first(celui_qui) celui=that:celui>whoever qui=RELATIVE+SUBJECT@relative-with(qui) | V2 a=AUXILIARY conçu=design-verb+PAST | O2 ce=this mécanisme=mechanism ingénieux=ingenious | V connaissait=know:connaître+IMPERFECT | M très=very bien=well>much | O les=DEFINITE horloges=clock .
      clauses: 2=S
      also:
        - S2 V2 O2 V O M
        - celui qui a conçu ce mécanisme ingénieux connaissait bien les horloges.
    covering-every-case.3:
      say: S nous=we | V devons=must | Vb payer=pay | O la=DEFINITE facture=invoice , | L2 que=whether:que@whether-or-not-with(que…_ou_non) | S2 le=DEFINITE résultat=result | R2 nous=we | V2 plaise=like:plaire+SUBJUNCTIVE@liked-thing-is-subject(plaire) | X2@whether-or-not-with(ou_non) ou=or non=not:non .
      also:
        - L2 S2 R2 V2 X2 , S V Vb O
        - S V Vb O , L2 R2 V2 X2 S2 / L2 R2 V2 X2 S2 , S V Vb O / S V , L2 S2 R2 V2 X2 , Vb O
      not: plaise > plaît / plaira / plaire @form-needed(SUBJUNCTIVE)
    covering-every-case.4:
      say: P2@opener-first(où_que) où=wherever@no-matter-with(où_que) qu’~=wherever+PART | S2 elle=she | V2 aille=go+SUBJUNCTIVE , | S Mia=mia | V emporte=take:emporter | O un=INDEFINITE carnet_de_croquis=sketchbook et=and quelques=a-few crayons=pencil .
      also:
        - S V O , P2 S2 V2 / S , P2 S2 V2 , V O / S V , P2 S2 V2 , O
        - où qu’elle aille, Mia emporte quelques crayons et un carnet de croquis.
        - Mia emporte quelques crayons et un carnet de croquis, où qu’elle aille.
        - Mia, où qu’elle aille, emporte quelques crayons et un carnet de croquis.
      not: aille > va / ira / aller @verb-form-after(où_que,SUBJUNCTIVE)
    covering-every-case.5:
      say: C2@opener-first(quel_que) quel=whichever@no-matter-with(quel_que_soit) que=whichever+PART | V2 soit=be+SUBJUNCTIVE | S2 l’~=DEFINITE itinéraire=itinerary | O3 [ que=RELATIVE | S3 vous=you+POLITE | V3 choisirez=choose+FUTURE ] , | S vous=you+POLITE | V passerez=spend-time+FUTURE | O deux=two nuits=night | P sur=on la=DEFINITE péninsule=peninsula .
      clauses: 3=in-S2
      also:
        - S V O P , C2 V2 S2 O3 S3 V3
        - C2 V2 S2 O3 S3 V3 , S V P O
      not: quel que soit > quel que est @verb-form-after(quel_que,SUBJUNCTIVE) / quelle que soit @word-agrees-with(quel,itinéraire) / quelque soit @word-for-this-sense(quel_que,quelque)
    story.1:
      say: S Omar=omar | V avait=AUXILIARY+IMPERFECT promis=promise+PAST | R à=to sa=his fille=daughter | L2 qu’~=that-clause | S2 il=he | V2 jouerait=play-music+CONDITIONAL | O2 de=of la=DEFINITE guitare=guitar | P2 à=at sa=her fête=party , | L3 quoi_qu’~=whatever | S3 il=PLACEHOLDER | V3 arrive=happen:arriver+SUBJUNCTIVE .
      clauses: 2=O 3=under-2
    story.2:
      say: T ce=that jour=day - là=that+PART , | S il=he | V eut=have+AORIST>no-matter beau=no-matter:avoir_beau | Vb chercher=search , | S2 il=he | X2 ne=NEGATIVE | V2 trouva=find+AORIST | X2b pas=not | O2 sa=his guitare=guitar .
      clauses: 2=main
    story.3:
      say: L2 que=whether:que | S2 tu=you | V2 aies=have+SUBJUNCTIVE | O2 un=INDEFINITE instrument=instrument | X2@whether-or-not-with(ou_non) ou=or non=not:non , | S dix=ten enfants=child | V attendent=expect:attendre | O un=INDEFINITE concert=concert .
    story.4:
      say: S il=he | V distribua=hand-out+AORIST | O des=INDEFINITE casseroles=pot et=and des=INDEFINITE cuillères=spoon en_bois=wooden , | L2 et=and | S2 ce=this concert=concert improvisé=spontaneous:improvisé | V2 fut=be+AORIST | C2 un=INDEFINITE succès=success phénoménal=phenomenal .
      clauses: 2=main
    story.5:
      say: S c’~=this>that | V est=be | C la=DEFINITE meilleure=good+SUPERLATIVE chose=thing | S2 qui=RELATIVE | V2 soit=AUXILIARY+SUBJUNCTIVE | T2 jamais=ever:jamais | V2b sortie=come:sortir+PAST | P2 de=out:de tes=your casseroles=pot .
      clauses: 2=in-C
  questions:
    - Quel était le problème d’Omar ? | Il avait perdu sa guitare. | Il s’était blessé à la main. | Il avait oublié les chansons.
    - Qu’ont fait les enfants avec les casseroles ? | Ils ont fait de la musique. | Ils ont préparé une soupe. | Ils ont construit une tour.

hindsight:
  title: Avec le recul
  patterns:
    another-present:
      name: Imaginer ce qu’un autre passé changerait aujourd’hui
      shape: si S avait V , S V+rait maintenant
      notes: mixed-condition verb-form-after(si,PAST_PERFECT)
      forms: il a terminé, il est → s’il avait terminé, il serait
    deducing-the-past:
      name: Déduire ce qui s’est passé
      shape:
        - S a dû V
        - S a peut-être V
        - S ne peut pas avoir V
      notes: past-deduction-with(a_dû) possibility-with(peut-être)
      forms: il a mangé → il a dû manger
  sentences:
    another-present.1:
      say: L2 si=if | S2 j’~=i | V2 avais=AUXILIARY+IMPERFECT rechargé=charge-battery+PAST | O2 mon=my téléphone=phone | T2 hier_soir=last-night , | S nous=we | X ne=NEGATIVE | V serions=be+CONDITIONAL@mixed-condition | Xb pas=not | C perdus=lost | T maintenant=now .
      also:
        - L2 (S2 V2 O2 T2 / T2 S2 V2 O2) , (S X V Xb (C T) / T S X V Xb C) / (S X V Xb (C T) / T , S X V Xb C) L2 (S2 V2 O2 T2 / T2 S2 V2 O2)
        - L2 S2 V2 T2 O2 , (S X V Xb (C T) / T S X V Xb C) / (S X V Xb (C T) / T , S X V Xb C) L2 S2 V2 T2 O2
        - T2 , L2 S2 V2 O2 , S X V Xb (C T) / L2 S2 V2 (O2 T2) , S X V T Xb C
      not: avais > aurais / aie @verb-form-after(si,PAST_PERFECT) / étais @auxiliary-choice(recharger,avoir)
    another-present.2:
      say: L2 si=if | S2 tu=you | V2 avais=AUXILIARY+IMPERFECT mis=put+PAST>wear | O2 de=INDEFINITE meilleures=good+COMPARATIVE chaussures=shoe , | S tu=you | X n’~=NEGATIVE | V aurais=have+CONDITIONAL@mixed-condition | Xb pas=not | O d’~=PARTITIVE ampoules=blister | T maintenant=now .
      also:
        - L2 S2 V2 O2 , T S X V Xb O / (S X V Xb O T / T , S X V Xb O) L2 S2 V2 O2
        - L2 S2 V2 O2 , S X V (Xb T) O / S X V Xb T O L2 S2 V2 O2
      not: aurais > auras / aies @form-needed(CONDITIONAL) / aurait @verb-agrees
    another-present.3:
      say: S il=he | V serait=be+CONDITIONAL@mixed-condition | C menuisier=carpenter | T aujourd’hui=today | L2 s’~=if | S2 il=he | V2 avait=AUXILIARY+IMPERFECT terminé=finish+PAST | O2 son=his apprentissage=apprenticeship .
      also:
        - (S V T C / T , S V C) L2 S2 V2 O2 / L2 S2 V2 O2 , (S V (T C) / T S V C)
        - T , L2 S2 V2 O2 , S V C
      not: avait > aurait / ait / aura @verb-form-after(si,PAST_PERFECT)
    another-present.4:
      say: L2 s’~=if | S2 ils=they | X2 n’~=NEGATIVE | V2 avaient=AUXILIARY+IMPERFECT | X2b pas=not | V2b dilapidé=squander+PAST | O2 leur=their héritage=inheritance , | S ils=they | V posséderaient=own-verb+CONDITIONAL@mixed-condition | T encore=still | O le=DEFINITE verger=orchard .
      also: S V T O L2 S2 X2 V2 X2b V2b O2
    another-present.5:
      say: S Sara=sara | V serait=be+CONDITIONAL@mixed-condition - | Sb elle=she>sara@pronoun-repeats-noun(elle) | C médecin=doctor | T aujourd’hui=today | L2 si=if | S2 ses=her parents=parent | X2 n’~=NEGATIVE | V2 avaient=AUXILIARY+IMPERFECT | X2b pas=not | V2b fait=make+PAST>sacrifice-verb | O2 tant=so-degree:tant+much de=of sacrifices=sacrifice ?
      also:
        - (S V - Sb / S V) (C T) L2 S2 X2 V2 X2b V2b O2 / L2 S2 X2 V2 X2b V2b O2 , (S V - Sb / S V) (C T) / T , S V - Sb C L2 S2 X2 V2 X2b V2b O2 ~Sb
        - T , S V C L2 S2 X2 V2 X2b V2b O2 ~Sb
    deducing-the-past.1:
      say: S quelqu’un=someone | V a=AUXILIARY dû=must-deduction+PAST@past-deduction-with(a_dû) | Vb manger=eat+INFINITIVE | O le=DEFINITE gâteau=cake , | L2 car=because:car | S2 il=PLACEHOLDER | V2 y=exist+PART a=exist | O2@existing-thing-after-verb des=INDEFINITE miettes=crumb | P2 partout=everywhere .
      clauses: 2=main
      also:
        - S V Vb O , L2 S2 V2 P2 O2 / S V Vb O , S2 V2 O2 P2 ~L2
        - S2 V2 O2 P2 , S V Vb O ~L2
      not: dû manger > dû mangé @verb-form-after(dû,INFINITIVE) / dû de manger @word-not-needed(de) / devoir manger @verb-form-after(a,PARTICIPLE)
    deducing-the-past.2:
      say: S ton=your passeport=passport | X ne=NEGATIVE | V peut=can@past-deduction-with(ne_peut_pas_avoir) | Xb pas=not | Vb avoir=AUXILIARY+INFINITIVE expiré=expire+PAST , | L2 puisque=because:puisque | S2 tu=you | O2 l’~=it:le | V2 as=AUXILIARY | V2b renouvelé=renew+PAST | X2@particle-before-focus(seulement) seulement=only | T2 l’~=DEFINITE année=year dernière=last-previous .
      also:
        - S X (V Xb / V) Vb , L2 S2 O2 V2 (V2b (X2 T2) / X2 V2b T2) / L2 S2 O2 V2 (V2b (X2 T2) / X2 V2b T2) , S X V Xb Vb ~Xb
        - L2 S2 O2 V2 V2b (X2 T2) , S X V Vb ~Xb
    deducing-the-past.3:
      say: S j’~=i | V ai=AUXILIARY | X peut-être=perhaps>may@possibility-with(peut-être) | Vb égaré=misplace+PAST | O le=DEFINITE reçu=receipt | L2 en=while:en | V2 rangeant=tidy-verb+GERUND | O2 le=DEFINITE bureau=office .
      also:
        - L2 V2 O2 , S V X Vb O
        - S V X , L2 V2 O2 , Vb O
    deducing-the-past.4:
      say: S les=DEFINITE radiateurs=radiator | V sont=be | C froids=cold , | L2 donc=so | S2 le=DEFINITE chauffage=heating | V2 a=AUXILIARY | V2b dû=must-deduction+PAST@past-deduction-with(a_dû) | V2c s’~=REFLEXIVE arrêter=stop+INFINITIVE | T2 pendant=during la=DEFINITE nuit=night .
      clauses: 2=main
      also:
        - S V C , (S2 V2 L2 V2b V2c T2 / L2 , T2 , S2 V2 V2b V2c)
        - S V C ; T2 , S2 V2 L2 V2b V2c / S V C , L2 S2 V2 V2b , T2 , V2c
      not: a dû s’~ arrêter > est dû s’~ arrêter @auxiliary-choice(devoir,avoir) / a dû s’~ arrêté / a dû s’~ arrête @verb-form-after(dû,INFINITIVE)
    deducing-the-past.5:
      say: S les=DEFINITE alpinistes=mountaineer | V ont=AUXILIARY | X peut-être=perhaps>may@possibility-with(peut-être) | Vb fait_demi-tour=turn-back+PAST | M à_cause=because-of du=of+DEFINITE terrain=terrain difficile=difficult .
      also:
        - M , S V X Vb / S V Vb , X M
        - S , M , V X Vb
      not: ont peut-être fait_demi-tour > peut-être fait_demi-tour @word-needed(ont) / sont peut-être fait_demi-tour @auxiliary-choice(faire,avoir) / ont peut-être faire_demi-tour @verb-form-after(ont,PARTICIPLE)
    story.1:
      say: S Mia=mia | V trouva=find+AORIST | O un=INDEFINITE bouquet=bouquet de=of violettes=violet | P à=at la=DEFINITE porte=door de=of son=her studio=studio , | L2 mais=but | S2 il=PLACEHOLDER | X2 n’~=NEGATIVE | V2 y=exist+PART avait=exist+IMPERFECT | O2@existing-thing-after-verb aucun=none petit_mot=note .
      clauses: 2=main
    story.2:
      say: S un=INDEFINITE admirateur=admirer timide=timid | V a=AUXILIARY dû=must-deduction+PAST | O les=they | Vb laisser=leave-behind | R@receiver-after-verb pour=for toi=you | L2 et=and | V2 s’~=REFLEXIVE enfuir=run-away .
      clauses: 2=main
    story.3:
      say: L2 si=if | S2 j’~=i | V2 étais=AUXILIARY+IMPERFECT arrivée=arrive+PAST>come | T2 à_l’heure=on-time | P2 au=to+DEFINITE travail=work-noun , | S je=i | V saurais=know+CONDITIONAL | C3 qui=who | S3 c’~=it:ce | V3 est=be .
      clauses: 3=O
    story.4:
      say: S elles=they+FEMININE | V firent_des_suppositions=speculate+AORIST | T toute=all la=DEFINITE journée=day:la_journée , | L2 jusqu’à_ce_qu’~=until:jusqu’à_ce_que | S2 Omar=omar | V2 fasse_irruption=rush-in+SUBJUNCTIVE , | V3 cherchant=look-for+PARTICIPLE | O3 son=his cadeau=gift pour=for Sara=sara .
      clauses: 3=under-2
    story.5:
      say: S j’~=i | V ai=AUXILIARY dû=must-deduction+PAST | Vb laisser=leave-behind | O les=DEFINITE fleurs=flower | P ici=here | L2 pendant_que=while | S2 je=i | V2 nouais=tie+IMPERFECT | O2 mon=my lacet=shoelace !
  questions:
    - À qui les fleurs étaient-elles destinées, en réalité ? | À Sara. | À Mia. | À Nina.
    - Pourquoi Omar avait-il sans doute posé les fleurs ? | Pour nouer son lacet. | Pour répondre au téléphone. | Pour chercher ses clés.

saying-it-briefly:
  title: En peu de mots
  patterns:
    act-after-act:
      name: Enchaîner brièvement deux actions
      shape:
        - ayant V O , S V
        - après avoir V O , S V
      notes: after-with(ayant) shared-subject
      forms:
        - j’ai grandi → ayant grandi
        - il a été escroqué → ayant été escroqué
    accompanying-circumstance:
      name: Ajouter ce qui se passe en même temps
      shape:
        - S V en V+ant O
        - S V , les doigts C
      notes: accompanying-with(en…_-ant) shared-subject
      forms:
        - nous serrons → en serrant
        - nous râlons → en râlant
  sentences:
    act-after-act.1:
      say: V2 ayant=AUXILIARY+PARTICIPLE@after-with(ayant) examiné=examine+PAST>scrutinize | M2 à_la_loupe=scrutinize+PART | O2 chaque=every page=page du=of+DEFINITE contrat=contract , | S madame_Novak=ms-novak | O l’~=it:le | V a=AUXILIARY | T enfin=finally | Vb signé=sign+PAST .
      also:
        - V2 O2 M2 , S O V T Vb / S , V2 (O2 M2) , O V T Vb / S O V T Vb , V2 (O2 M2)
        - V2 (M2 O2) , S O V Vb T / T , V2 (M2 O2) , S O V Vb
      not: ayant examiné > ayant examiner @verb-form-after(ayant,PARTICIPLE) / étant examiné @auxiliary-choice(examiner,avoir) / avoir examiné @form-needed(PARTICIPLE)
    act-after-act.2:
      say: V2 ayant=AUXILIARY+PARTICIPLE@shared-subject grandi=grow-up+PAST | P2 au=in:à+DEFINITE Canada=canada , | S je=i | V suis=be | C habituée=accustomed | M aux=to+DEFINITE hivers=winter longs=long et=and froids=cold .
      also:
        - S V C M , V2 P2
        - ayant grandi au Canada, je suis habituée aux hivers froids et longs.
        - ayant grandi au Canada, je suis habituée aux longs hivers froids.
        - ayant grandi au Canada, je suis habituée aux longs et froids hivers.
        - je suis habituée aux longs hivers froids, ayant grandi au Canada.
        - je suis habituée aux hivers froids et longs, ayant grandi au Canada.
        - je suis habituée aux longs et froids hivers, ayant grandi au Canada.
      not: ayant grandi > avoir grandi / ai grandi @form-needed(PARTICIPLE) / ayant grandir @verb-form-after(ayant,PARTICIPLE)
    act-after-act.3:
      say: L2 après=after@after-with(après_avoir) | V2 avoir=AUXILIARY+INFINITIVE rénové=renovate+PAST | O2 la=DEFINITE cuisine=kitchen , | S nous=we | X n’~=NEGATIVE | V avions=have+IMPERFECT | Xb plus=not:ne…_plus>none+remain | O d’~=PARTITIVE argent=money | M pour=for de=INDEFINITE nouveaux=new meubles=furniture .
      also: S X V Xb O M L2 V2 O2
    act-after-act.4:
      say: V2 ayant=AUXILIARY+PARTICIPLE@after-with(ayant) recueilli=collect:recueillir+PAST | O2 assez=enough de=of spécimens=specimen , | S les=DEFINITE chercheuses=researcher+FEMININE | V sont=AUXILIARY revenues=return+PAST | P au=to+DEFINITE laboratoire=laboratory .
      also: S , V2 O2 , V P / S V P , V2 O2
      not: ayant recueilli > ayantes recueilli @word-never-changes(ayant) / étant recueilli @auxiliary-choice(recueillir,avoir) / ayant recueillir @verb-form-after(ayant,PARTICIPLE)
    act-after-act.5:
      say: V2 [ ayant=AUXILIARY+PARTICIPLE@shared-subject été=PASSIVE+PAST ] escroqué=cheat-swindle | T2 une_fois=once , | S Tom=tom | V se=REFLEXIVE méfie=suspect:se_méfier>wary | T désormais=now:désormais | O des=of+DEFINITE offres=offer-noun anormalement=unusually bon_marché=cheap .
      also:
        - S , V2 T2 , V T O / S V T O , V2 T2 / V2 T2 , (T S V O / S V O T)
        - S , V2 T2 , V O T / T , V2 T2 , S V O / T , S V O , V2 T2
        - ayant été une fois escroqué, Tom se méfie désormais des offres anormalement bon marché.
    accompanying-circumstance.1:
      say: S Léo=leo | V courait=run+IMPERFECT | P le_long=along du=of+DEFINITE quai=platform , | V2 [ en=GERUND@accompanying-with(en…_-ant) ] serrant=clutch+PARTICIPLE | O2 son=his billet=ticket | P2 dans=in une=one main=hand .
      also: S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P / S V , V2 O2 P2 , P
      not: serrant > serrer / serré / serrait @verb-form-after(en,GERUND)
    accompanying-circumstance.2:
      say: S nous=we | V attendions=wait+IMPERFECT | O le=DEFINITE dernier=last bus=bus , | S2 les=DEFINITE>our doigts=finger | C2 engourdis=numb@accompanying-with(les_doigts_engourdis) | M2 par=by>because-of le=DEFINITE froid=cold-noun .
      also: S2 C2 M2 , S V O / S V , S2 C2 M2 , O
      not: engourdis > engourdi / engourdies @adjective-agrees / engourdir @form-needed(PARTICIPLE)
    accompanying-circumstance.3:
      say: S les=DEFINITE deux=two amis=friend âgés=elderly | V étaient=be+IMPERFECT assis=sit | P dans=in le=DEFINITE jardin=garden , | V2 se=REFLEXIVE remémorant=reminisce+PARTICIPLE@accompanying-with(-ant) | O2 leur=their jeunesse=youth .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P , S V , V2 O2
        - S V , V2 O2 , P / P V S , V2 O2
    accompanying-circumstance.4:
      say: S je=i | X ne=NEGATIVE | V peux=can | Xb pas=not | Vb me=REFLEXIVE concentrer=concentrate | O sur=on mon=my travail=work-noun | M avec=with@accompanying-with(avec…_qui) ces=this voitures=car | S2 qui=RELATIVE | V2 klaxonnent=honk | P2 sous=under>outside-of ma=my fenêtre=window .
      clauses: 2=in-M
      also: M S2 V2 P2 , S X (V Xb / V) Vb O / S X V Vb O M S2 V2 P2 ~Xb
    accompanying-circumstance.5:
      say: S les=DEFINITE passagers=passenger | V ont=AUXILIARY quitté=leave:quitter+PAST | O le=DEFINITE train=train étouffant=stuffy , | V2 [ en=GERUND@accompanying-with(en…_-ant) ] râlant=grumble+PARTICIPLE | O2 contre=against>about le=DEFINITE long=long retard=delay .
      also: V2 O2 , S V O / S , V2 O2 , V O
      not: râlant > râlants @word-never-changes(râlant) / râler / râlaient @verb-form-after(en,GERUND)
    story.1:
      say: V2 ayant=AUXILIARY+PARTICIPLE fermé=close+PAST | O2 le=DEFINITE restaurant=restaurant | T2 pour=for la=DEFINITE nuit=night , | S Tom=tom | V entendit=hear+AORIST | O quelque_chose=something | Vb bruire=rustle | P parmi=among les=DEFINITE cartons=box:le_carton .
    story.2:
      say: S il=he | V avança=creep+AORIST à_pas_de_loup=creep+PART | P vers=toward le=DEFINITE bruit=noise , | M le=DEFINITE>his cœur=heart battant=pound-beat+PARTICIPLE , | Mb une=INDEFINITE poêle=frying-pan à=at la=DEFINITE main=hand .
    story.3:
      say: M au_lieu_d’~=instead-of un=INDEFINITE voleur=thief , | S il=he | V trouva=find+AORIST | O un=INDEFINITE chaton=kitten errant=stray | S2 qui=RELATIVE | V2 rongeait=gnaw+IMPERFECT | O2 un=INDEFINITE morceau=piece de=of pain=bread .
      clauses: 2=in-O
    story.4:
      say: V2 ayant=AUXILIARY+PARTICIPLE mangé=eat+PAST | O2 le=DEFINITE meilleur=good+SUPERLATIVE poisson=fish de=of Tom=tom , | S le=DEFINITE petit=small invité=guest | V s’~=REFLEXIVE endormit=fall-asleep+AORIST | P dans=in son=his chapeau=hat .
    story.5:
      say: S le=DEFINITE minuscule=tiny gourmet=gourmet | V dîne=dine | T désormais=now:désormais | P là=there | Tb chaque=every soir=evening | L2 et=and | X2 n’~=NEGATIVE | V2 a=AUXILIARY | T2 jamais=never | V2b payé=pay+PAST | O2 l’~=DEFINITE addition=bill:une_addition .
      clauses: 2=main
  questions:
    - Qui faisait ce bruit ? | Un chaton. | Un voleur. | Un hérisson.
    - Où le visiteur s’est-il endormi ? | Dans le chapeau de Tom. | Dans un carton. | Dans la poêle.

reports:
  title: Les rapports
  patterns:
    naming-an-action:
      name: Exprimer une action par un nom
      shape: la S+tion de … V O
      notes: action-as-noun-with(-tion) noun-gender(-tion,FEMININE)
      forms:
        - restaurer → la restauration
        - démolir → la démolition
        - découvrir → la découverte
    formal-links:
      name: Relier des idées dans un style soutenu
      shape:
        - compte tenu de M , S V
        - en raison de M , S V
        - conformément à M , S V
      notes: formal-link-with(compte_tenu_de) manner-first
      forms:
        - de + les → compte tenu des
        - à + les → conformément aux
  sentences:
    naming-an-action.1:
      say: S la=DEFINITE restauration=restoration@action-as-noun-with(-tion) du=of+DEFINITE vieux=old pont=bridge | V prendra=take-time+FUTURE | X@particle-before-focus(au_moins) au_moins=at-least | O deux=two ans=year:un_an .
      also: S V O X
      not: la restauration du > le restauration du @noun-gender(restauration,FEMININE) / la restaurer du @action-as-noun-with(-tion) / la restauration de le @contraction(de,le)
    naming-an-action.2:
      say: S la=DEFINITE démolition=demolition@action-as-noun-with(-tion) du=of+DEFINITE théâtre=theater | V a=AUXILIARY provoqué=provoke+PAST | O une=INDEFINITE vague=wave de=of plaintes=complaint | P chez=among:chez>from les=DEFINITE riverains=resident:le_riverain>local+resident .
      also: S V P O / P , S V O
      not: la démolition du > démolition du @word-needed(la) / la démolir du @action-as-noun-with(-tion) / la démolition le @word-needed(de)
    naming-an-action.3:
      say: S l’~=DEFINITE inspection=inspection@action-as-noun-with(-tion) régulière=regular du=of+DEFINITE matériel=equipment | V réduit=reduce | M considérablement=substantially | O la=DEFINITE probabilité=likelihood d’~=of [ un=INDEFINITE ] accident=accident .
      also: S V O M
      not: régulière > régulièrement @word-for-this-sense(régulière,régulièrement) / régulier @noun-gender(inspection,FEMININE) / régulières @adjective-agrees
    naming-an-action.4:
      say: S notre=our collaboration=collaboration@action-as-noun-with(-tion) avec=with l’~=DEFINITE université=university | V a=AUXILIARY abouti=lead-to+PAST | O à=to la=DEFINITE découverte=discovery d’~=of une=INDEFINITE nouvelle=new espèce=species .
      also: notre collaboration avec l’université a abouti à la découverte d’une espèce nouvelle.
    naming-an-action.5:
      say: S la=DEFINITE suspension=suspension@action-as-noun-with(-sion) de=of la=DEFINITE liaison=service-transport par=by ferry=ferry | V a=AUXILIARY laissé=leave-in-state+PAST | O plusieurs=several villages=village | C complètement=completely isolés=isolated .
      also: S V C O
    formal-links.1:
      say: M compte_tenu=in-view-of@formal-link-with(compte_tenu_de) des=of+DEFINITE dommages=damage structurels=structural , | S la=DEFINITE bibliothèque=library | V restera=remain+FUTURE | C fermée=closed | T pour_une_durée_indéterminée=indefinitely .
      also:
        - S V C T , M / S , M , V C T
        - S V C , M , T / S V , M , C T
      not: des > de les @contraction(de,les) / aux / les @fixed-expression(compte_tenu_de)
    formal-links.2:
      say: S je=i | R vous=you+POLITE | V écris=write | M au_sujet=with-regard-to@formal-link-with(au_sujet_de) de=of la=DEFINITE facture=invoice | O2 que=RELATIVE | S2 vous=you+POLITE | V2 avez=AUXILIARY envoyée=send+PAST | T2 la=DEFINITE semaine=week dernière=last-previous .
      clauses: 2=in-M
    formal-links.3:
      say: M en_raison=owing-to@formal-link-with(en_raison_de) d’~=of une=INDEFINITE panne=malfunction technique=technical , | S nous=we | V avons=AUXILIARY dû=must+PAST | Vb reporter=postpone | O votre=your+POLITE rendez-vous=appointment .
      also: S V Vb O M / S V , M , Vb O
      not: d’~ une > une / à une @fixed-expression(en_raison_de) / de une @form-by-next-sound(d’)
    formal-links.4:
      say: M conformément=in-accordance-with@formal-link-with(conformément_à) aux=to+DEFINITE nouvelles=new règles=rule , | S tous=all les=DEFINITE candidats=applicant | V doivent=must | Vb satisfaire=meet-satisfy | O aux=to+DEFINITE mêmes=same critères=criterion .
      also:
        - S V Vb O , M / S V , M , Vb O / S , M , V Vb O
        - conformément aux nouvelles règles, les candidats doivent tous satisfaire aux mêmes critères.
        - les candidats doivent tous satisfaire aux mêmes critères, conformément aux nouvelles règles.
        - conformément aux règles nouvelles, tous les candidats doivent satisfaire aux mêmes critères.
      not: conformément aux > conformément des / conformément avec les @fixed-expression(conformément_à) / conformément à les @contraction(à,les)
    formal-links.5:
      say: M en_termes=in-terms-of@formal-link-with(en_termes_de) de=of coût=cost-noun , | S la=DEFINITE différence=difference entre=between les=DEFINITE deux=two options=option | V est=be | C négligeable=negligible .
      also:
        - S V C M / S , M , V C / S V , M , C
        - la différence en termes de coût entre les deux options est négligeable.
        - en termes de coût, la différence est négligeable entre les deux options.
        - la différence de coût entre les deux options est négligeable.
        - entre les deux options, la différence en termes de coût est négligeable.
        - entre les deux options, la différence est négligeable en termes de coût.
        - en termes de coût, entre les deux options, la différence est négligeable.
    story.1:
      say: S le=DEFINITE rapport=report de=of Nina=nina | V montrait=show+IMPERFECT | L2 que=that-clause | S2 la=DEFINITE suppression=removal de=of la=DEFINITE végétation=vegetation sauvage=wild | V2 était=be+IMPERFECT | C2 néfaste=detrimental | M2 aux=to+DEFINITE abeilles=bee de=of la=DEFINITE ville=town .
      clauses: 2=O
    story.2:
      say: M compte_tenu=in-view-of de=of ces=this résultats=result , | S je=i | V recommande=recommend | Vb de=LINKER créer=create | O une=INDEFINITE prairie=meadow | P2 où=where-link | S2 les=DEFINITE fleurs_sauvages=wildflower | V2 pourront=can+FUTURE | V2b s’~=REFLEXIVE épanouir=flourish .
      clauses: 2=in-O
    story.3:
      say: M en_raison=owing-to de=of contraintes=constraint financières=financial , | S la=DEFINITE ville=town | V put=can+AORIST | X seulement=only | Vb offrir=offer:offrir | O un=INDEFINITE prix=prize | R au=to+DEFINITE jardin=garden | S2 qui=RELATIVE | V2 aurait=have+CONDITIONAL>with | O2 le_plus=most d’~=of abeilles=bee .
      clauses: 2=in-R
    story.4:
      say: T après=after une=INDEFINITE inspection=inspection méthodique=methodical de=of quarante=forty jardins=garden , | S les=DEFINITE juges=judge-contest | V annoncèrent=announce+AORIST | O leur=their décision=decision .
    story.5:
      say: S le=DEFINITE gagnant=winner | V était=be+IMPERFECT | C Omar=omar , | S2 qui=RELATIVE | V2 avait=AUXILIARY+IMPERFECT | X2 simplement=simply | V2b oublié=forget+PAST | V2c de=LINKER tondre=cut:tondre | O2 sa=his pelouse=grass:la_pelouse | T2 depuis=since avril=april .
      clauses: 2=in-C
  questions:
    - Pourquoi la ville n’a-t-elle pas créé de prairie ? | Elle manquait d’argent. | Elle manquait de terrain. | Elle doutait du rapport.
    - Pourquoi Omar a-t-il gagné ? | Il n’avait pas tondu sa pelouse. | Il avait planté des rosiers. | Il avait acheté des abeilles.

careful-claims:
  title: Nuancer son propos
  patterns:
    tendencies-and-appearances:
      name: Décrire des tendances et des apparences
      shape:
        - S a tendance à V
        - S semble V
      notes: tendency-with(avoir_tendance_à) seeming-with(sembler)
    partial-denial:
      name: Ne nier qu’une partie d’une idée
      shape:
        - S ne V pas forcément C
        - ce n’est pas que S V
      notes: partial-denial-with(pas_forcément) verb-form-after(ce_n’est_pas_que,SUBJUNCTIVE)
      forms:
        - toujours → pas toujours
        - entièrement → pas entièrement
  sentences:
    tendencies-and-appearances.1:
      say: S les=DEFINITE gens=people | S2 qui=RELATIVE | V2 ont=have>with | O2 un=INDEFINITE emploi=job sédentaire=sedentary | V ont=have>tend tendance=tend@tendency-with(avoir_tendance_à) | Vb à=LINKER souffrir=suffer+INFINITIVE | O de=from maux=pain:le_mal de=of dos=back-body et=and de=from fatigue=fatigue .
      clauses: 2=in-S
      also: les gens qui ont un emploi sédentaire ont tendance à souffrir de fatigue et de maux de dos.
      not: à souffrir > de souffrir / souffrir @verb-takes-preposition(avoir_tendance,à) / à souffrent @verb-form-after(à,INFINITIVE)
    tendencies-and-appearances.2:
      say: S le=DEFINITE nouveau=new médicament=medicine | V semble=seem@seeming-with(sembler) | Vb soulager=alleviate+INFINITIVE | O la=DEFINITE douleur=pain | L2 sans=without | V2 causer=cause+INFINITIVE | O2 de=INDEFINITE graves=serious:grave effets_secondaires=side-effect .
      also:
        - L2 V2 O2 , S V Vb O
        - S V , L2 V2 O2 , Vb O / S , L2 V2 O2 , V Vb O
      not: soulager > de soulager @word-not-needed(de) / à soulager @word-not-needed(à) / soulage @verb-form-after(sembler,INFINITIVE)
    tendencies-and-appearances.3:
      say: S j’~=i | V ai=have>tend tendance=tend@tendency-with(avoir_tendance_à) | Vb à=LINKER me=REFLEXIVE fier=trust:se_fier+INFINITIVE | O à=to mon=my intuition=intuition | L2 quand=when-link | S2 je=i | V2 dois=must | V2b décider=decide | M2 vite=quickly .
      also: S V Vb O L2 S2 V2 M2 V2b / L2 S2 V2 (V2b M2) , S V Vb O / S V , L2 S2 V2 (V2b M2) , Vb O
    tendencies-and-appearances.4:
      say: S ce=this tableau=painting | V semble=seem@seeming-with(sembler) | Vb représenter=portray+INFINITIVE | O une=INDEFINITE famille=family de=of paysans=peasant | V2 revenant=return+PARTICIPLE | P2 des=from+DEFINITE champs=field .
      clauses: 2=in-O
    tendencies-and-appearances.5:
      say: S les=DEFINITE élèves=student:un_élève | V ont=have>be | M davantage=more:davantage | Vb tendance=tend>likely@tendency-with(avoir_tendance_à) | Vc à=LINKER rêvasser=daydream+INFINITIVE | L2 quand=when-link | S2 les=DEFINITE cours=lesson | V2 sont=be | C2 longs=long et=and monotones=monotonous .
      also:
        - S V Vb Vc M L2 S2 V2 C2 / L2 S2 V2 C2 , S V (M Vb-Vc)
        - les élèves ont davantage tendance à rêvasser quand les cours sont monotones et longs.
        - S , L2 S2 V2 C2 , V (M Vb-Vc)
        - quand les cours sont monotones et longs, les élèves ont davantage tendance à rêvasser.
        - les élèves ont tendance à davantage rêvasser quand les cours sont longs et monotones.
      not: à rêvasser > de rêvasser / pour rêvasser @verb-takes-preposition(avoir_tendance,à) / à rêvassent @verb-form-after(à,INFINITIVE)
    partial-denial.1:
      say: S les=DEFINITE matériaux=material chers=expensive | X ne=NEGATIVE | V sont=be | Xb pas=not | Xc forcément=necessarily@partial-denial-with(pas_forcément) | C plus=more résistants=durable | M que=than les=DEFINITE matériaux=material bon_marché=cheap .
      not: sont pas forcément > pas forcément sont @negation-after-verb / sont non forcément @negation-around-verb(ne,pas) / sont pas forcé @adverb-with(-ment)
    partial-denial.2:
      say: S ce=this@partial-denial-with(ce_n’est_pas_que) | X n’~=NEGATIVE | V est=be | Xb pas=not | L2 que=that-clause | S2 je=i | V2 sois=be+SUBJUNCTIVE | C2 cynique=cynical ; | S3 j’~=i | V3 ai=have>need | X3 simplement=simply | V3b besoin=need | O3 de=of preuves=evidence crédibles=credible .
      clauses: 2=C 3=main
      also:
        - S X V Xb L2 S2 V2 C2 ; X3 , S3 V3 V3b O3 / S3 V3 X3 V3b O3 ; S X V Xb L2 S2 V2 C2
        - S X V Xb L2 S2 V2 C2 ; S3 V3 V3b X3 O3
      not: que je sois > je sois @word-needed(que) / que je soit @verb-agrees / que je être @verb-form-after(ce_n’est_pas_que,SUBJUNCTIVE)
    partial-denial.3:
      say: S tout=everything@partial-denial-with(tout…_ne…_pas) ce=this | O2 qu’~=RELATIVE | S2 une=INDEFINITE entreprise=company | V2 peut=can | M2 légalement=legally | V2b faire=do | X n’~=NEGATIVE | V est=be | Xb pas=not | Xc [ forcément=necessarily ] | C éthique=ethical .
      clauses: 2=in-S
      also: S O2 S2 V2 V2b M2 X V Xb Xc C
    partial-denial.4:
      say: S nous=we | X ne=NEGATIVE | V sommes=be | Xb pas=not | M entièrement=entirely@partial-denial-with(pas_entièrement) | C convaincus=convinced | L2 que=that-clause | S2 les=DEFINITE avantages=advantage | V2 l’emportent=outweigh+SUBJUNCTIVE | O2 sur=on les=DEFINITE inconvénients=drawback .
      clauses: 2=O
      not: pas entièrement > pas entier / pas entière @adverb-with(-ment) / non entièrement @negation-around-verb(ne,pas)
    partial-denial.5:
      say: S les=DEFINITE experts=expert les=DEFINITE plus=most savants=knowledgeable | X ne=NEGATIVE | V sont=be | Xb pas=not | T toujours=always@partial-denial-with(pas_toujours) | C les=DEFINITE meilleurs=good+SUPERLATIVE professeurs=teacher .
      also:
        - C X V Xb T S
        - les plus savants experts ne sont pas toujours les meilleurs professeurs.
        - les meilleurs professeurs ne sont pas toujours les plus savants experts.
    story.1:
      say: C@extra-information anxieux=apprehensive , | S Léo=leo | V demanda=ask-request+AORIST | R à=to Sara=sara | O son=her avis=opinion sincère=candid:sincère sur=about:sur le=DEFINITE premier=first chapitre=chapter de=of son=his roman=novel .
    story.2:
      say: S ce=this | X n’~=NEGATIVE | V est=be | Xb pas=not | L2 que=that-clause | S2 le=DEFINITE chapitre=chapter | V2 soit=be+SUBJUNCTIVE | C2 mauvais=bad , | L3 mais=but | S3 ton=your héroïne=heroine | V3 a=have>tend tendance=tend | V3b à=LINKER être=be | C3 terriblement=terribly sarcastique=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S ce=this>that | X n’~=NEGATIVE | V est=be | Xb pas=not | Xc forcément=necessarily | C un=INDEFINITE défaut=flaw , | L2 puisqu’~=because:puisque | S2 elle=she | V2 sauve=save | X2 aussi=also | O2 des=INDEFINITE vies=life | T2 tous=all>every les=DEFINITE jours=day .
    story.4:
      say: S Sara=sara | V continua=continue+AORIST | Vb à=LINKER lire=read | L2 et=and | V2 découvrit=discover+AORIST | L3 que=that-clause | S3 l’~=DEFINITE héroïne=heroine | V3 avait=have+IMPERFECT | O3 un=INDEFINITE mari=husband étourdi=forgetful , muni_d’~=with:muni_de une=INDEFINITE guitare=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X à_la_réflexion=on-reflection , | S elle=she | V semble=seem | Vb être=be | C une=INDEFINITE femme=woman très=very perspicace=perceptive , d’~=of>with une=INDEFINITE immense=immense patience=patience .
  questions:
    - Que critique Sara au début ? | Les sarcasmes de l’héroïne. | La lenteur de l’intrigue. | La longueur des descriptions.
    - Pourquoi Sara change-t-elle d’avis ? | Elle se reconnaît. | Léo réécrit le chapitre. | Omar fait l’éloge du livre.

negotiating:
  title: Négocier
  patterns:
    setting-terms:
      name: Fixer les conditions d’un accord
      shape:
        - S V à condition que S V
        - S V à condition de V
      notes: provided-with(à_condition_que) verb-form-after(à_condition_que,SUBJUNCTIVE) verb-form-after(à_condition_de,INFINITIVE)
      forms: vous réparez → à condition que vous répariez
    taking-precautions:
      name: Parer à ce qui pourrait mal tourner
      shape:
        - S V au cas où S V+rait
        - S V , sinon S V
      notes: in-case-with(au_cas_où) verb-form-after(au_cas_où,CONDITIONAL) otherwise-with(sinon)
  sentences:
    setting-terms.1:
      say: S nous=we | V signerons=sign+FUTURE | O le=DEFINITE contrat=contract | L2 à_condition=on-condition-that@provided-with(à_condition_que) que=that-clause | S2 vous=you+POLITE | V2 répariez=repair+SUBJUNCTIVE | O2 la=DEFINITE plomberie=plumbing .
      also: L2 S2 V2 O2 , S V O
      not: que vous répariez > que vous réparez / que vous réparer @verb-form-after(à_condition_que,SUBJUNCTIVE) / vous répariez @word-needed(que)
    setting-terms.2:
      say: S j’~=i | V échangerai=swap+FUTURE | O mon=my service=shift | M avec=with toi=you , | L2 pourvu=provided-that@provided-with(pourvu_que) que=that-clause | S2 tu=you | V2 préviennes=tell:prévenir+SUBJUNCTIVE | O2 la=DEFINITE responsable=manager | T2 à_l’avance=beforehand .
      also: S V (O M) , L2 S2 V2 (O2 T2) / L2 S2 V2 (O2 T2) , S V (O M)
      not: préviennes > préviens / préviendras / prévenir @verb-form-after(pourvu_que,SUBJUNCTIVE)
    setting-terms.3:
      say: S les=DEFINITE visiteurs=visitor | V peuvent=may-allowed | Vb entrer=enter | P dans=into le=DEFINITE laboratoire=laboratory | L2 à_condition=on-condition-that@provided-with(à_condition_de) de=LINKER | V2 respecter=comply+INFINITIVE | O2 les=DEFINITE règles=rule de=of sécurité=safety .
      also: L2 V2 O2 , S V Vb P / S V , L2 V2 O2 , Vb P / S , L2 V2 O2 , V Vb P
      not: de respecter > respecter @word-needed(de) / de respectent / de respectant @verb-form-after(à_condition_de,INFINITIVE)
    setting-terms.4:
      say: S elle=she | V a=AUXILIARY légué=bequeath+PAST | O sa=her maison=house | R à=to la=DEFINITE ville=town | L2 à_condition=on-condition-that@provided-with(à_condition_que) qu’~=that-clause | S2 elle=it:elle | V2 devienne=become+SUBJUNCTIVE | C2 une=INDEFINITE bibliothèque=library .
      also:
        - S V R O L2 S2 V2 C2 / L2 S2 V2 C2 , S V O R
        - L2 S2 V2 C2 , S V R O
    setting-terms.5:
      say: S la=DEFINITE banque=bank | V financera=finance-verb+FUTURE | O le=DEFINITE projet=project , | L2 pourvu=provided-that@provided-with(pourvu_que) qu’~=that-clause | S2 un=INDEFINITE ingénieur=engineer expérimenté=experienced | O2 le=it:le | V2 supervise=oversee+SUBJUNCTIVE .
      also:
        - L2 S2 O2 V2 , S V O / L2 S2 V2 O , S O2 V
        - S , L2 S2 O2 V2 , V O
    taking-precautions.1:
      say: V gardez=keep+IMPERATIVE | O un=INDEFINITE exemplaire=copy de=of l’~=DEFINITE accord=agreement | L2 au_cas_où=in-case@in-case-with(au_cas_où) | S2 le=DEFINITE prestataire=contractor | V2 changerait=change-mind+CONDITIONAL d’avis=change-mind+PART .
      also: L2 S2 V2 , V O
      not: changerait > changera / changer / changeant @verb-form-after(au_cas_où,CONDITIONAL)
    taking-precautions.2:
      say: S nous=we | V devons=must | Vb confirmer=confirm | O la=DEFINITE réservation=booking | T aujourd’hui=today , | L2 sinon=otherwise@otherwise-with(sinon) | S2 nous=we | V2 perdrons=forfeit+FUTURE | O2 notre=our acompte=deposit .
      clauses: 2=main
      also:
        - (T , S V Vb O / S V Vb (T O) / S V T Vb O) , L2 S2 V2 O2
        - (T , S V Vb O / S V Vb (T O)) ; S2 V2 (L2 O2)
      not: sinon > sinon que @word-not-needed(que) / sauf / sans @otherwise-with(sinon)
    taking-precautions.3:
      say: S j’~=i | V ai=AUXILIARY apporté=bring+PAST | O quelques=a-few échantillons=sample | L2 au_cas_où=in-case@in-case-with(au_cas_où) | S2 les=DEFINITE clients=client | V2 voudraient=want+CONDITIONAL@verb-form-after(au_cas_où,CONDITIONAL) | V2b comparer=compare | O2 les=DEFINITE couleurs=color .
      also: L2 S2 V2 V2b O2 , S V O
      not: voudraient > voudront / vouloir @verb-form-after(au_cas_où,CONDITIONAL) / voudrait @verb-agrees
    taking-precautions.4:
      say: S tu=you | V dois=must | Vb marchander=haggle | P sur=on>at ce=this marché=market , | L2 sinon=otherwise@otherwise-with(sinon) | S2 tu=you | V2 paieras=pay+FUTURE | M2 deux_fois=twice plus=more [ cher=expensive ] .
      clauses: 2=main
      also:
        - P , S V Vb , L2 S2 V2 M2
        - (S V Vb P / P , S V Vb) ; S2 V2 (L2 M2)
    taking-precautions.5:
      say: V veuillez=want+IMPERATIVE>please@request-with(veuillez) | Vb formuler=formulate | M clairement=clearly | O vos=your exigences=requirement , | L2 sinon=otherwise@otherwise-with(sinon) | S2 il=PLACEHOLDER | V2 y=exist+PART aura=exist+FUTURE | O2@existing-thing-after-verb des=INDEFINITE malentendus=misunderstanding | T2 dès=from:dès le=DEFINITE départ=outset:le_départ .
      clauses: 2=main
      also: V (Vb (M O) / M Vb O) , L2 (S2 V2 (O2 T2) / , T2 , S2 V2 O2)
    story.1:
      say: S Mia=mia | V voulait=want+IMPERFECT | Vb louer=rent-verb | O l’~=DEFINITE atelier=workshop vide=empty de=of monsieur_Silva=mr-silva , | L2 mais=but | V2 craignait=fear-verb+IMPERFECT | L3 que=that-clause | S3 le=DEFINITE prix=price | V3 ne=PARTICLE@empty-negative(craindre_que) soit=be+SUBJUNCTIVE | C3 prohibitif=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S elle=she | V prépara=prepare+AORIST | O un=INDEFINITE discours=speech élaboré=elaborate | L2 au_cas_où=in-case | S2 elle=she | V2 devrait=must+CONDITIONAL | V2b marchander=haggle | M2 avec=with lui=he .
    story.3:
      say: S vous=you+POLITE | V pouvez=may-allowed | O l’~=it:le | Vb utiliser=use | M gratuitement=for-free , | L2 à_condition=on-condition-that de=LINKER | V2 prendre=take+INFINITIVE>drink | O2 le=DEFINITE thé=tea | M2 avec=with moi=i | T2 le=DEFINITE>every dimanche=sunday .
    story.4:
      say: S vous=you+POLITE | V devez=must | O me=i | Vb laisser=let | Vc apporter=bring | Ob le=DEFINITE gâteau=cake , | L2 sinon=otherwise | S2 je=i | X2 ne=NEGATIVE | V2 peux=can | X2b pas=not | V2b accepter=accept | O2 votre=your offre=offer-noun .
      clauses: 2=main
    story.5:
      say: S leur=their thé=tea du=of+DEFINITE dimanche=sunday | V devint=become+AORIST | C le=DEFINITE seul=only-adj rendez-vous=appointment | L2 auquel=RELATIVE+to>for | S2 Mia=mia | X2 n’~=NEGATIVE | V2 était=be+IMPERFECT | T2 jamais=never | C2 en_retard=late .
      clauses: 2=in-C
  questions:
    - Que demande monsieur Silva en échange ? | De la compagnie le dimanche. | De l’aide au jardin. | Un petit loyer.
    - Qu’est-ce que Mia tient à faire ? | Apporter le gâteau. | Peindre les murs. | Signer un contrat.

drama:
  title: Coups de théâtre
  patterns:
    instant-succession:
      name: Un événement juste après un autre
      shape:
        - à peine V - S Vb que S V
        - S V à peine Vb que S V
      notes: as-soon-as-with(à_peine…_que) verb-before-subject-after(à_peine)
      forms: j’avais à peine ouvert → à peine avais-je ouvert
    not-until-then:
      name: Souligner qu’une chose arrive tard
      shape:
        - ce n’est qu’après T que S V
        - S ne V que lorsque S V
      notes: only-after-with(ce_n’est_que…_que) fixed-pair(ne,que)
  sentences:
    instant-succession.1:
      say: T à_peine=no-sooner@as-soon-as-with(à_peine…_que) | V@verb-before-subject-after(à_peine) étions=AUXILIARY+IMPERFECT - | S nous=we | Vb montés=climb:monter+PAST | P dans=into le=DEFINITE canoë=canoe | L2 qu’~=than | S2 il=it:il | V2 a=AUXILIARY commencé=begin+PAST | V2b à=LINKER couler=sink-verb .
      also: S V T Vb P L2 S2 V2 V2b
      not: étions - nous montés > avions - nous montés @auxiliary-choice(monter,être) / étions montés - nous @word-before-word(nous,montés) / étions - nous monter @verb-form-after(étions,PARTICIPLE)
    instant-succession.2:
      say: S la=DEFINITE tempête=storm | V avait=AUXILIARY+IMPERFECT | T@adverb-after-verb à_peine=no-sooner@as-soon-as-with(à_peine…_que) | Vb atteint=reach+PAST | O la=DEFINITE ville=town | L2 que=than | S2 les=DEFINITE lumières=light-lamp | V2 ont=AUXILIARY commencé=begin+PAST | V2b à=LINKER vaciller=flicker .
    instant-succession.3:
      say: T à_peine=hardly@as-soon-as-with(à_peine…_que) | V@verb-before-subject-after(à_peine) avais=AUXILIARY+IMPERFECT - | S je/j’~=i | Vb ouvert=open+PAST | O le=DEFINITE portail=gate | L2 qu’~=that-clause>when-link | S2 une=INDEFINITE oie=goose féroce=ferocious | O2 m’~=i | V2 a=AUXILIARY attaqué=attack+PAST .
      also: j’avais à peine ouvert le portail qu’une oie féroce m’a attaqué.
      not: avais - je ouvert > avais ouvert - je @word-before-word(je,ouvert) / étais - je ouvert @auxiliary-choice(ouvrir,avoir) / avais - je ouvrir @verb-form-after(avais,PARTICIPLE)
    instant-succession.4:
      say: T à_peine=no-sooner@as-soon-as-with(à_peine…_que) | V@verb-before-subject-after(à_peine) avaient=AUXILIARY+IMPERFECT - | S ils=they | Vb acheté=buy+PAST | O les=DEFINITE actions=share-stock | L2 que=than | S2 le=DEFINITE cours=price:le_cours | V2 s’~=REFLEXIVE est=AUXILIARY effondré=plummet+PAST .
      also: S V T Vb O L2 S2 V2
      not: que > comme / de / dont @fixed-pair(à_peine,que)
    instant-succession.5:
      say: S Tom=tom | V avait=AUXILIARY+IMPERFECT | T@adverb-after-verb à_peine=barely@as-soon-as-with(à_peine…_que) | Vb posé=put:poser+PAST | O le=DEFINITE poisson=fish | P sur=on la=DEFINITE table=table | L2 que=that-clause>when-link | S2 le=DEFINITE chat=cat | V2 a=AUXILIARY bondi=pounce+PAST | P2 dessus=on:dessus+it .
      also: S V T Vb P O L2 S2 V2 P2
    not-until-then.1:
      say: S ce=this | X@fixed-pair(ne,que) n’~=only:ne…_que+PART | V est=be | L2 qu’~=only:ne…_que@only-after-with(ce_n’est_qu’après…_que) après=after | V2 avoir=AUXILIARY+INFINITIVE payé=pay+PAST | L3 que=that-clause | S3 j’~=i | V3 ai=AUXILIARY compris=understand+PAST>realize | M4@opener-first(à_quel_point) à_quel_point=how:à_quel_point | S4 j’~=i | V4 avais=AUXILIARY+IMPERFECT été=be+PAST | C4 naïf=naive .
      clauses: 4=O3
      not: qu’~ après avoir payé > après avoir payé @fixed-pair(ne,que) / qu’~ après payer / qu’~ après payant @after-with(après_avoir)
    not-until-then.2:
      say: S ce=this | X@fixed-pair(ne,que) n’~=only:ne…_que+PART | V est=be | L2 que=only:ne…_que@only-after-with(ce_n’est_que_lorsque…_que) lorsque=when-link:lorsque>until | S2 le=DEFINITE brouillard=fog | V2 s’~=REFLEXIVE est=AUXILIARY dissipé=clear-disperse+PAST | L3 que=that-clause | S3 nous=we | V3 avons=AUXILIARY vu=see+PAST | O3 la=DEFINITE silhouette=silhouette du=of+DEFINITE château=castle .
      also: S3 X V3 O3 L2 S2 V2 ~S ~V ~L3
    not-until-then.3:
      say: S ce=this | X@fixed-pair(ne,que) n’~=only:ne…_que+PART | V est=be | T qu’~=only:ne…_que@only-after-with(ce_n’est_qu’après…_que) après=after une=INDEFINITE longue=long enquête=investigation | L2 que=that-clause | S2 le=DEFINITE directeur=director | V2 a=AUXILIARY admis=admit+PAST | V2b avoir=AUXILIARY+INFINITIVE touché=touch+PAST>take | O2 des=INDEFINITE pots-de-vin=bribe .
      also:
        - S2 X V2 V2b O2 T ~S ~V ~L2
        - S2 X V2 T V2b O2 ~S ~V ~L2
      not: enquête que > enquête @word-needed(que) / enquête quand / enquête qui @only-after-with(ce_n’est_qu’après…_que)
    not-until-then.4:
      say: S ces=this graines=seed | X@fixed-pair(ne,que) ne=only:ne…_que+PART | V germeront=sprout+FUTURE | L2 que=only:ne…_que@only-after-with(ne…_que_lorsque) lorsque=when-link:lorsque>until | S2 le=DEFINITE sol=soil | V2 sera=be+FUTURE | C2 assez=enough chaud=warm .
      not: que lorsque le sol sera > lorsque le sol sera @fixed-pair(ne,que) / que lorsque le sol soit @verb-form-after(lorsque,INDICATIVE) / que lorsque le sol était @tense-matches-time
    not-until-then.5:
      say: S vous=you-plural | X@fixed-pair(ne,que) ne=only:ne…_que+PART | V verrez=see+FUTURE | O tout=whole:tout le=DEFINITE panorama=panorama | L2 que=only:ne…_que@only-after-with(ne…_que_lorsque) lorsque=when-link:lorsque | S2 vous=you-plural | V2 atteindrez=reach+FUTURE | O2 le=DEFINITE sommet=summit .
    story.1:
      say: T à_peine=no-sooner | S Léo=leo | V avait=AUXILIARY+IMPERFECT - | Sb@pronoun-repeats-noun(il) il=he | Vb atteint=reach+PAST | O le=DEFINITE pont=bridge | L2 qu’~=than | S2 il=he | V2 vit=see+AORIST | O2 une=INDEFINITE petite=small main=hand | P2 dans=in la=DEFINITE rivière=river .
    story.2:
      say: S il=he | V plongea=plunge+AORIST | M instinctivement=instinctively | P dans=into l’~=DEFINITE eau=water glaciale=icy | L2 et=and | V2 lutta=fight+AORIST | M2 avec_acharnement=fiercely | O2 contre=against le=DEFINITE courant=current-water .
      clauses: 2=main
    story.3:
      say: S ce=this | X@fixed-pair(ne,que) n’~=only:ne…_que+PART | V est=be | L2 qu’~=only:ne…_que après=after | V2 être=AUXILIARY+INFINITIVE revenu=return+PAST>back | M2 à_la_nage=swim:à_la_nage | L3 qu’~=that-clause | S3 il=he | V3 remarqua=notice+AORIST | L4 qu’~=that-clause | S4 il=he | V4 avait=AUXILIARY+IMPERFECT secouru=rescue+PAST | O4 une=INDEFINITE grande=large poupée=doll .
      clauses: 4=O3
    story.4:
      say: S la=DEFINITE situation=situation | V semblait=seem+IMPERFECT | C ridicule=ludicrous , | L2 jusqu’au_moment_où=until:jusqu’au_moment_où | S2 la=DEFINITE petite=small fille=daughter de=of Sara=sara | V2 accourut=run:accourir+come+AORIST | P2 vers=toward lui=he , | M2 en=in:en larmes=tear .
    story.5:
      say: S elle=she | V a=AUXILIARY cherché=search+PAST | O cette=this>that poupée=doll | T toute=all la=DEFINITE journée=day:la_journée , | L2 alors=so:alors | T2 maintenant=now , | S2 tu=you | V2 es=be | C2 son=her héros=hero .
      clauses: 2=main
  questions:
    - Qu’est-ce que Léo a sorti de la rivière ? | Une poupée. | Un enfant. | Un chien.
    - À qui ce sauvetage a-t-il fait le plus plaisir ? | À la fille de Sara. | À la petite sœur de Tom. | À la patronne de Mia.

likeness:
  title: Ressemblances
  patterns:
    imagined-likeness:
      name: Comparer avec une situation imaginaire
      shape:
        - S V comme si S V+ait
        - S V comme si S avait V
      notes: as-if-with(comme_si) past-form-for-unreal
      forms:
        - ils sont → comme s’ils étaient
        - j’ai dit → comme si j’avais dit
    drawing-a-parallel:
      name: Établir un parallèle
      shape:
        - de même que S V , S V
        - S V , tout comme S V
      notes: just-as-with(de_même_que) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S il=he | V parle=talk | R à=to ses=his collègues=colleague | L2 comme_s’~=as-if@as-if-with(comme_si) | S2 ils=they | V2 étaient=be+IMPERFECT@past-form-for-unreal | C2 ses=his subordonnés=subordinate .
      also: L2 S2 V2 C2 , S V R
      not: étaient > sont / seraient / soient @verb-form-after(comme_si,IMPERFECT)
    imagined-likeness.2:
      say: S elle=she | V a=AUXILIARY souri=smile+PAST | M d’un_air_suffisant=smugly , | L2 comme_si=as-if@as-if-with(comme_si) | S2 elle=she | V2 connaissait=know:connaître+IMPERFECT | O2 la=DEFINITE réponse=answer-noun | T2 depuis=since>from le=DEFINITE début=beginning .
      also: (S V M / M , S V) , L2 (S2 V2 (O2 T2) / , T2 , S2 V2 O2) / L2 S2 V2 O2 T2 , S V M
    imagined-likeness.3:
      say: M pourquoi=why | O me=i | V@verb-before-subject-after(pourquoi) regardes=look - | S tu=you | L2 comme_si=as-if@as-if-with(comme_si) | S2 j’~=i | V2 avais=AUXILIARY+IMPERFECT dit=say+PAST | O2 quelque_chose=something de=LINKER déplacé=insensitive ?
      also: M S O V L2 S2 V2 O2
      not: avais > aurais / aie / aurai @verb-form-after(comme_si,PAST_PERFECT)
    imagined-likeness.4:
      say: S la=DEFINITE vieille=old machine_à_laver=washing-machine | V gronde=rumble | L2 comme_si=as-if@as-if-with(comme_si) | S2 un=INDEFINITE train=train | V2 traversait=cross+IMPERFECT>pass+through | O2 la=DEFINITE cuisine=kitchen .
      also:
        - L2 S2 V2 O2 , S V
        - S , L2 S2 V2 O2 , V
      not: traversait > traverse / traverserait / traversera @verb-form-after(comme_si,IMPERFECT)
    imagined-likeness.5:
      say: S nous=we | V utilisons=use | O l’~=DEFINITE eau=water | L2 comme_si=as-if@as-if-with(comme_si) | S2 les=DEFINITE ressources=resource de=of notre=our planète=planet | V2 étaient=be+IMPERFECT@past-form-for-unreal | C2 illimitées=limitless .
      also: L2 S2 V2 C2 , S V O
    drawing-a-parallel.1:
      say: L2 de_même_qu’~=just-as@just-as-with(de_même_que) | S2 un=INDEFINITE coureur=runner | V2 a=have>need besoin=need | O2 d’~=of endurance=stamina , | S un=INDEFINITE écrivain=writer | V a=have>need besoin=need | O de=of patience=patience .
      also: S V O , L2 S2 V2 O2
      not: de_même_qu’~ > de_même_comme / même_qu’~ @fixed-expression(de_même_que) / de_même_que @form-by-next-sound(qu’)
    drawing-a-parallel.2:
      say: L2 de_même_qu’~=just-as@just-as-with(de_même_que) | S2 une=INDEFINITE chanson=song , | S une=INDEFINITE odeur=smell-noun familière=familiar | V peut=can | Vb évoquer=evoke | O des=INDEFINITE souvenirs=memory-recollection .
      also: S V Vb O , L2 S2 / S , L2 S2 , V Vb O / S V , L2 S2 , Vb O / S2 V Vb O , L2 S
      notes: repeat-left-out
    drawing-a-parallel.3:
      say: L2 de_même_que=just-as@just-as-with(de_même_que) | S2 les=DEFINITE parasites=parasite | V2 affaiblissent=weaken | O2 un=INDEFINITE arbre=tree , | S la=DEFINITE tromperie=deceit | V affaiblit=weaken | O une=INDEFINITE amitié=friendship .
      also:
        - S V O , L2 S2 V2 O2
        - S V O , L2 S2 O2 ~V2
      not: de_même_que > de_même_comme / le_même_que / aussi_que @fixed-expression(de_même_que)
    drawing-a-parallel.4:
      say: L2 tout_comme=just-as:tout_comme@just-as-with(tout_comme) | S2 j’~=i | V2 ai=AUXILIARY appris=learn+PAST | M2 de=from ma=my prédécesseure=predecessor+FEMININE , | S vous=you+POLITE | V apprendrez=learn+FUTURE | M de=from moi=i .
      also: S V M , L2 S2 V2 M2
      not: tout_comme j’~ ai > tout_comme que j’~ ai @word-not-needed(que) / toute_comme j’~ ai @word-never-changes(tout_comme) / tout_comme j’~ aie @verb-form-after(tout_comme,INDICATIVE)
    drawing-a-parallel.5:
      say: S les=DEFINITE enfants=child | V dépendent=depend>rely | O de=of leurs=their parents=parent | M pour=for être=PASSIVE rassurés=reassure>reassurance , | L2 tout_comme=just-as:tout_comme@just-as-with(tout_comme) | S2 les=DEFINITE plantes=plant | V2 dépendent=depend>rely | O2 de=of la=DEFINITE lumière=light .
      also:
        - L2 S2 V2 O2 , S V O M / M , S V O , L2 S2 V2 O2
        - (S V O M / M , S V O) , L2 S2 O2 ~V2
        - (S , M , V O / S V , M , O) , L2 S2 V2 O2 / L2 S2 V2 O2 , (M , S V O / S , M , V O)
    story.1:
      say: S la=DEFINITE nouvelle=new apprentie=apprentice+FEMININE de=of Tom=tom | V fixait=stare+IMPERFECT | O sa=her sauce=sauce brûlée=burn+PARTICIPLE | L2 comme_si=as-if | S2 c’~=this | V2 était=be+IMPERFECT | C2 la=DEFINITE fin=end>end-verb du=of+DEFINITE monde=world .
    story.2:
      say: L2 de_même_qu’~=just-as | S2 un=INDEFINITE enfant=child | V2 apprend=learn | V2b à=LINKER marcher=walk | M2 en=by:en tombant=fall+GERUND , | S un=INDEFINITE cuisinier=cook-noun | V apprend=learn | M de=from>through ses=his erreurs=mistake .
    story.3:
      say: S il=he | V sortit=take-out+AORIST | O une=INDEFINITE poêle=frying-pan complètement=completely noire=black , | O2 qu’~=RELATIVE>it | S2 il=he | V2 tenait=hold+IMPERFECT | L3 comme_si=as-if | S3 c’~=it:ce | V3 était=be+IMPERFECT | C3 un=INDEFINITE précieux=precious joyau=gem .
      clauses: 2=in-O 3=under-2
    story.4:
      say: S je=i | O l’~=it:la>this | V ai=AUXILIARY brûlée=burn+PAST | T lors_de=during:lors_de mon=my premier=first jour=day comme=as cuisinier=cook-noun , | L2 et=and | S2 les=DEFINITE pompiers=firefighter | V2 ont=AUXILIARY dû=must+PAST | V2b venir=come | T2 deux_fois=twice .
      clauses: 2=main
    story.5:
      say: S elle=she | V rit=laugh+AORIST | L2 et=and | V2 recommença=begin:recommencer+again+AORIST ; | T3 aujourd’hui=today>now , | S3 deux=two poêles=frying-pan noires=black | V3 pendent=hang | P3 au-dessus_de=over la=DEFINITE cuisinière=stove .
      clauses: 2=main 3=main
  questions:
    - Pourquoi l’apprentie était-elle abattue ? | Elle avait brûlé une sauce. | Elle avait cassé une assiette. | Tom lui avait crié dessus.
    - Qui avait abîmé la vieille poêle ? | Tom. | Omar. | Nina.

degrees:
  title: Question de degré
  patterns:
    even-less-likely:
      name: Écarter ce qui est encore moins probable
      shape: S ne V pas O , et encore moins O
      notes: let-alone-with(encore_moins) repeat-left-out
    correcting-an-impression:
      name: Corriger une fausse impression
      shape:
        - loin de V , S V
        - S ne V pas tant C que C
      notes: far-from-with(loin_de) not-so-much-with(pas_tant…_que)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V sait=know>can | X à_peine=barely | Vb faire_cuire=boil:faire_cuire | O un=INDEFINITE œuf=egg , | L2 [ et=and ] encore_moins=let-alone@let-alone-with(encore_moins) | V2 préparer=prepare+INFINITIVE | O2 un=INDEFINITE dîner=dinner élaboré=elaborate .
      clauses: 2=main
      not: encore_moins préparer > encore_moins de préparer @word-not-needed(de) / très_moins préparer @fixed-expression(encore_moins) / encore_moins préparé @verb-form-after(sait,INFINITIVE)
    even-less-likely.2:
      say: S je=i | X n’~=NEGATIVE | V ai=have | Xb pas=not | O le=DEFINITE temps=time | V2 de=LINKER lire=read+INFINITIVE | O2 le=DEFINITE synopsis=synopsis , | O2b [ et=and ] encore_moins=let-alone@let-alone-with(encore_moins) tout=whole:tout le=DEFINITE scénario=screenplay .
      clauses: 2=in-O
    even-less-likely.3:
      say: S nous=we | X ne=NEGATIVE | V pouvons=can | Xb pas=not | Vb nous=REFLEXIVE offrir=afford:s’offrir | O un=INDEFINITE appartement=apartment en=in:en banlieue=suburb>suburban , | Ob [ et=and ] encore_moins=let-alone@let-alone-with(encore_moins) une=INDEFINITE maison=house au=at+DEFINITE bord_de_l’eau=waterfront .
      also: S X V Vb O , Ob ~Xb
      not: encore_moins > très_moins / plus_moins @fixed-expression(encore_moins) / encore_moins pas @word-not-needed(pas)
    even-less-likely.4:
      say: S même=even un=INDEFINITE professionnel=professional-noun | X ne=NEGATIVE | V pourrait=can+CONDITIONAL | Xb pas=not | Vb travailler=work | M avec=with une=INDEFINITE telle=such précision=precision , | L2 [ et=and ] | X2@let-alone-with(encore_moins) encore_moins=let-alone | S2@repeat-left-out un=INDEFINITE amateur=amateur .
      clauses: 2=main
      also: S X (V Xb / V) Vb M , L2 (S2 X2) ~Xb
      not: encore_moins > très_moins / encore_peu @fixed-expression(encore_moins) / encore_moins pas @word-not-needed(pas)
    even-less-likely.5:
      say: S il=he | X n’~=NEGATIVE | V a=AUXILIARY | T jamais=never | Vb montré=show+PAST | O le_moindre=any:le_moindre remords=remorse , | L2 [ et=and ] encore_moins=let-alone@let-alone-with(encore_moins) | V2 présenté=offer:présenter+PAST>apologize | O2 des=INDEFINITE excuses=apology>apologize | M2 pour=for son=his comportement=behavior inexcusable=inexcusable .
      clauses: 2=main
      also:
        - T S X V Vb O , L2 V2 O2 M2
        - il n’a jamais montré le moindre remords, et encore moins présenté des excuses pour son inexcusable comportement.
    correcting-an-impression.1:
      say: L2 loin=far-from@far-from-with(loin_de) d’~=LINKER | V2 être=be+INFINITIVE | C2 hostiles=hostile , | S les=DEFINITE villageois=villager | O nous=we | V ont=AUXILIARY invités=invite+PAST | Vb à=LINKER partager=share | Ob leur=their repas=meal .
      also: S , L2 V2 C2 , O V Vb Ob
      not: d’~ être > d’~ étant / de sont @verb-form-after(loin_de,INFINITIVE) / être @word-needed(de)
    correcting-an-impression.2:
      say: S la=DEFINITE valeur=value de=of cette=this bague=ring | X n’~=NEGATIVE | V est=be | Xb pas=not | C tant=so-degree:tant+much@not-so-much-with(pas_tant…_que) financière=financial | Cb que=as:que sentimentale=sentimental .
      not: que > comme / de / tant @fixed-pair(pas_tant,que)
    correcting-an-impression.3:
      say: L2 loin=far-from@far-from-with(loin_de) de=LINKER | V2 faire=CAUSATIVE+INFINITIVE gagner=win>save-economize | O2 du=PARTITIVE temps=time , | S ces=this procédures=procedure bureaucratiques=bureaucratic | V compliquent=complicate | M énormément=enormously | O notre=our travail=work-noun .
      also: S , L2 V2 O2 , V (M O) / L2 V2 O2 , S V O M
      not: de faire > de faisant / de font @verb-form-after(loin_de,INFINITIVE) / à faire @fixed-expression(loin_de)
    correcting-an-impression.4:
      say: S son=her succès=success | X ne=NEGATIVE | V vient=come | Xb pas=not | M tant=so-degree:tant+much@not-so-much-with(pas_tant…_que) de=from la=DEFINITE chance=luck | Mb que=as:que d’~=from un=INDEFINITE travail=work-noun consciencieux=conscientious .
    correcting-an-impression.5:
      say: L2 loin=far-from@far-from-with(loin_de) d’~=LINKER | V2 être=be+INFINITIVE | C2 superficiel=superficial , | S votre=your+POLITE livre=book | V soulève=raise-question | O des=INDEFINITE questions=question profondes=profound sur=about:sur l’~=DEFINITE injustice=injustice .
      also: S , L2 V2 C2 , V O
    story.1:
      say: T avant=before sa=her première=first conférence=lecture publique=public , | S Nina=nina | X ne=NEGATIVE | V pouvait=can+IMPERFECT | Xb pas=not | Vb se=REFLEXIVE détendre=relax , | L2 et=and encore_moins=let-alone | V2 dormir=sleep .
      clauses: 2=main
    story.2:
      say: S je=i | X n’~=NEGATIVE | V ai=have>be | Xb pas=not | O tant=so-degree:tant+much peur=fear>afraid | M de=of parler=speak | Mb que=as:que des=of+DEFINITE questions=question de=of ce=this>that professeur=professor excentrique=eccentric .
    story.3:
      say: X@comment-first au=to+DEFINITE grand=great-degree désarroi=dismay de=of Nina=nina , | S le=DEFINITE professeur=professor | V fronça_les_sourcils=frown+AORIST | T tout_au_long_de=throughout la=DEFINITE conférence=lecture , | L2 puis=then:puis | V2 leva=raise+AORIST | O2 la=DEFINITE main=hand .
      clauses: 2=main
    story.4:
      say: L2 loin=far-from de=LINKER | V2 critiquer=criticize+INFINITIVE | O2 ses=her recherches=research , | S il=he | O les=they>it | V qualifia=call-name+AORIST | C d’~=LINKER éclairantes=insightful | L3 et=and | R3 lui=she+DATIVE | V3 proposa=offer+AORIST | V3b de=LINKER collaborer=collaborate .
      clauses: 3=main
    story.5:
      say: S il=he | V fronçait_les_sourcils=frown+IMPERFECT | L2 uniquement=only:uniquement parce_qu’~=because | S2 il=he | V2 avait=AUXILIARY+IMPERFECT laissé=leave-behind+PAST | O2 ses=his lunettes=glasses | P2 dans=in le=DEFINITE train=train .
  questions:
    - Qu’est-ce que le professeur a proposé ? | De travailler avec Nina. | De publier sa conférence. | De corriger ses erreurs.
    - Pourquoi le professeur fronçait-il les sourcils ? | Il n’avait pas ses lunettes. | Il entendait mal. | Il avait mal à la tête.
