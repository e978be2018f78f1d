understatement:
  title: La litote
  patterns:
    double-negative:
      name: Affirmer en niant le contraire
      shape:
        - il n’est pas rare que S V
        - S n’est pas sans C
      notes: double-negative understatement-with(pas_sans)
      forms:
        - c’est possible → ce n’est pas impossible
        - nous savons → nous n’ignorons pas
    dry-irony:
      name: Manier l’ironie pince-sans-rire
      shape:
        - S n’est pas franchement C
        - S est tout sauf C
      notes: understatement-with(pas_franchement) far-from-with(tout_sauf)
  sentences:
    double-negative.1:
      say: S il=PLACEHOLDER | X n’~=NEGATIVE | V est=be | Xb pas=not | C rare=rare>unusual@double-negative | L2 que/qu’~=that-clause | S2 les=DEFINITE prix=price | V2 fluctuent=fluctuate+SUBJUNCTIVE | T2 à=at cette=this période=time:la_période de=of l’~=DEFINITE année=year .
      clauses: 2=Sb
      also:
        - T2 , S X V Xb C L2 S2 V2 / S X V Xb C , T2 , L2 S2 V2 / S X V Xb C L2 S2 , T2 , V2
        - il n’est pas rare qu’à cette période de l’année les prix fluctuent.
      not: que les prix fluctuent > que les prix fluctuer / que les prix fluctueront @verb-form-after(il_n’est_pas_rare_que,SUBJUNCTIVE) / les prix fluctuent @word-needed(que)
    double-negative.2:
      say: S votre=your+POLITE proposition=proposal | X n’~=NEGATIVE | V est=be | Xb pas=not | C sans=without@double-negative mérite=merit , | L2 mais=but | S2 [ elle=it:elle ] | V2 nécessite=need:nécessiter | O2 un=INDEFINITE budget=budget plus=more réaliste=realistic .
      clauses: 2=main
      not: pas sans > sans pas @negation-after-verb / pas sans de @word-not-needed(de) / non sans @negation-around-verb(ne,pas)
    double-negative.3:
      say: S une=INDEFINITE réconciliation=reconciliation | M@word-after-noun(entre_les_deux_familles) entre=between les=DEFINITE deux=two familles=family | X n’~=NEGATIVE | V est=be | Xb pas=not | C impossible=impossible@double-negative , | T même=even maintenant=now .
      also:
        - T , S (M X-V-Xb-C) / S M , T , X V Xb C / S X V Xb C M , T
        - M , S X V Xb C , T / T , M , S X V Xb C / S M X V Xb , T , C
    double-negative.4:
      say: S je=i | X ne=NEGATIVE | V peux=can | Xb pas=not | Vb dire=say | L2 que=that-clause | S2 je=i | X2 n’~=NEGATIVE | V2 éprouve=feel:éprouver | O2 aucune=none@double-negative nostalgie=nostalgia pour=for mes=my années=year d’~=of étudiante=student+FEMININE .
      clauses: 2=O
      also:
        - S X V Vb L2 S2 X2 V2 O2 ~Xb
        - je ne peux dire que je n’éprouve pas de nostalgie pour mes années d’étudiante.
      not: aucune > pas aucune @word-not-needed(pas) / aucun @word-agrees-with(aucune,nostalgie) / aucune de @word-not-needed(de)
    double-negative.5:
      say: S nous=we | X n’~=NEGATIVE | V ignorons=ignore>be+unaware@double-negative | Xb pas=not | O les=DEFINITE risques=risk d’~=of un=INDEFINITE voyage=journey aussi=so-degree:aussi>such éprouvant=arduous .
      also: nous n’ignorons pas les risques d’un aussi éprouvant voyage.
    dry-irony.1:
      say: V2 perdre=lose+INFINITIVE | O2 trois=three parapluies=umbrella | T2 en=in:en une=one semaine=week | X n’~=NEGATIVE | V est=be | Xb pas=not>hardly-ironic franchement=frankly>hardly-ironic@understatement-with(pas_franchement) | C la=DEFINITE preuve=proof d’~=of une=INDEFINITE mémoire=memory infaillible=infallible .
      clauses: 2=S
      also:
        - V2 T2 O2 X V Xb C
        - perdre trois parapluies en une semaine n’est pas franchement la preuve d’une infaillible mémoire.
        - perdre trois parapluies en une semaine n’est franchement pas la preuve d’une mémoire infaillible.
      not: pas franchement > pas franche / pas franc @adverb-with(-ment) / franchement @negation-around-verb(ne,pas)
    dry-irony.2:
      say: S notre=our hôtel=hotel , | P entre=between l’~=DEFINITE aéroport=airport et=and l’~=DEFINITE autoroute=highway , | V était=be+IMPERFECT | C tout=everything>anything-but@far-from-with(tout_sauf) sauf=anything-but+PART paisible=tranquil .
      also:
        - P , S V C
        - notre hôtel, entre l’autoroute et l’aéroport, était tout sauf paisible.
        - entre l’autoroute et l’aéroport, notre hôtel était tout sauf paisible.
      not: tout sauf > sauf tout / rien sauf / tout mais @fixed-expression(tout_sauf)
    dry-irony.3:
      say: X à_en_juger_par=judging-by ton=your message=message , | S la=DEFINITE concision=brevity | Xb n’~=NEGATIVE | V est=be | Xc pas=not | Xd précisément=precisely>exactly@understatement-with(pas_précisément) | C ton=your point_fort=strong-point .
      also: S Xb V Xc Xd C , X / S , X , Xb V Xc Xd C / X , C Xb V Xc Xd S
    dry-irony.4:
      say: S deux=two carottes=carrot et=and une=INDEFINITE pomme_de_terre=potato froide=cold | X ne=NEGATIVE | V font=make>be | Xb guère=hardly-ironic:guère@understatement-with(ne…_guère) | O un=INDEFINITE dîner=dinner somptueux=opulent .
      also:
        - deux carottes et une pomme de terre froide ne font guère un somptueux dîner.
        - une pomme de terre froide et deux carottes ne font guère un dîner somptueux.
        - une pomme de terre froide et deux carottes ne font guère un somptueux dîner.
        - deux carottes et une pomme de terre froide ne font pas un dîner somptueux.
        - deux carottes et une pomme de terre froide ne font pas un somptueux dîner.
      not: font guère > font pas guère @word-not-needed(pas) / guère font @negation-around-verb(ne,guère) / fait guère @verb-agrees
    dry-irony.5:
      say: S son=her explication=explanation , | Cb@extra-information pleine=full de=of jargon=jargon technique=technical , | V était=be+IMPERFECT | C tout=everything>anything-but@far-from-with(tout_sauf) sauf=anything-but+PART utile=helpful | E pour=for>to un=INDEFINITE débutant=beginner .
      also:
        - Cb , S V C E / E , S , Cb , V C / S , Cb , V , E , C
        - Cb , S V , E , C
    story.1:
      say: T après=after des=INDEFINITE heures=hour d’~=of un=INDEFINITE travail=work-noun minutieux=painstaking , | S Omar=omar | V servit=serve+AORIST | R à=to Sara=sara | O un=INDEFINITE gâteau=cake d’~=of anniversaire=birthday complètement=completely noir=black .
    story.2:
      say: S ce=it:ce | X n’~=NEGATIVE | V est=be | Xb pas=not>hardly-ironic franchement=frankly>hardly-ironic | C un=INDEFINITE chef-d’œuvre=masterpiece , | L2 mais=but | S2 le=DEFINITE milieu=middle | X2 n’~=NEGATIVE | V2 est=be | X2b pas=not | C2 entièrement=entirely dénué_de=without:dénué_de saveur=flavor .
      clauses: 2=main
    story.3:
      say: C@extra-information indigné=indignant , | S Omar=omar | V essaya=try+AORIST | Vb de=LINKER couper=cut | O une=INDEFINITE tranche=slice , | L2 et=and | S2 le=DEFINITE couteau=knife | V2 se=REFLEXIVE cassa=break-intransitive+AORIST .
      clauses: 2=main
    story.4:
      say: T puis=then:puis | S Tom=tom | V arriva=arrive+AORIST | M avec=with un=INDEFINITE gâteau=cake impeccable=impeccable , | O2 que=RELATIVE | S2 Sara=sara | V2 avait=AUXILIARY+IMPERFECT commandé=order+PAST | T2 une=one semaine=week à_l’avance=beforehand .
      clauses: 2=in-M
    story.5:
      say: T après=after dix=ten ans=year:un_an de=of mariage=marriage , | X@aside-after-phrase mon=my chéri=dear:chéri , | S cette=this catastrophe=calamity | Xb n’~=NEGATIVE | V était=be+IMPERFECT | Xc pas=not | C totalement=wholly inattendue=unexpected .
  questions:
    - Que s’est-il passé quand Omar a voulu couper une tranche ? | Le couteau s’est cassé. | L’assiette est tombée. | Il s’est blessé au doigt.
    - Pourquoi Tom a-t-il apporté un gâteau ? | Sara l’avait commandé. | Omar avait appelé à l’aide. | Il en restait un au restaurant.

speeches:
  title: Les discours
  patterns:
    rhetorical-question:
      name: Poser une question qui n’attend pas de réponse
      shape:
        - qui n’a jamais V O ?
        - à quoi sert S ?
        - comment pourrais-je V ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Mettre deux contraires en balance
      shape:
        - S V C , tandis que S V C
        - S V non pour V , mais pour V
      notes: parallel-halves fixed-pair(non_pour,mais_pour)
  sentences:
    rhetorical-question.1:
      say: S qui=who@rhetorical-question | P parmi=among nous=we | X n’~=NEGATIVE | V a=AUXILIARY | T jamais=never | Vb succombé=succumb+PAST | O à=to la=DEFINITE tentation=temptation | V2 de=LINKER reporter=postpone+INFINITIVE | O2 une=INDEFINITE tâche=task difficile=difficult ?
      clauses: 2=in-O
      also:
        - P , S X V T Vb O V2 O2
        - S X V T , P , Vb O V2 O2
        - qui parmi nous n’a pas succombé à la tentation de reporter une tâche difficile ?
        - qui parmi nous n’a jamais succombé à la tentation de reporter une difficile tâche ?
      not: a jamais > avons jamais @verb-agrees / a pas jamais @word-not-needed(pas) / est jamais @auxiliary-choice(succomber,avoir)
    rhetorical-question.2:
      say: O que=what@rhetorical-question | V pensera=think+FUTURE | Ob@verb-takes-preposition(penser,de) de=about:de nous=we | S la=DEFINITE postérité=posterity | L2 si=if | S2 nous=we | V2 dilapidons=squander | O2 tout=everything ce=this | O3 dont=RELATIVE+of | S3 nous=we | V3 avons=AUXILIARY hérité=inherit+PAST ?
      clauses: 3=in-O2
      also: O V S Ob L2 S2 V2 O2 O3 S3 V3 / L2 S2 V2 O2 O3 S3 V3 , O V (S Ob)
    rhetorical-question.3:
      say: O à=to quoi=what@rhetorical-question | V sert=serve>use-benefit+be | S un=INDEFINITE grand=great-degree talent=talent | M sans=without la=DEFINITE ténacité=tenacity [ nécessaire=necessary ] | L2 pour=so-that | V2 terminer=finish+INFINITIVE | O2 le=DEFINITE travail=work-noun ?
      clauses: 2=in-M
      also:
        - M L2 V2 O2 , O V S
        - S V O M L2 V2 O2 / M L2 V2 O2 , S V O / S M L2 V2 O2 V O
      not: à quoi > à que @form-of-word(que,quoi) / quoi @verb-takes-preposition(servir,à) / à quel @word-for-this-sense(quoi,quel)
    rhetorical-question.4:
      say: M comment=how@rhetorical-question | V pourrais=can+CONDITIONAL - | S je=i | Vb cautionner=condone | O un=INDEFINITE comportement=behavior aussi=so-degree:aussi>such inhumain=callous:inhumain | L2 et=and | O2 me=self:se | V2 dire=say+INFINITIVE>call-name | T2@time-after-verb encore=still>nevertheless | C2 médecin=doctor ?
      clauses: 2=main
      also:
        - M V - S Vb O L2 T2 O2 V2 C2
        - M V - S Vb O L2 O2 V2 C2 T2
        - comment pourrais-je cautionner un aussi inhumain comportement et me dire encore médecin ?
    rhetorical-question.5:
      say: V croyez=believe@rhetorical-question - | S vous=you-plural | X vraiment=really | L2 que=that-clause | S2 l’~=DEFINITE eau=water potable=clean:potable | V2 soit=be+SUBJUNCTIVE@subjunctive-for-unreal | C2 une=INDEFINITE [ simple=plain>only ] marchandise=commodity comme=like-similar les=DEFINITE autres=other ?
      clauses: 2=O
      also: S V X L2 S2 V2 C2 / X , V - S L2 S2 V2 C2
      not: soit > sois / soient @verb-agrees / être @form-needed(SUBJUNCTIVE)
    balanced-opposites.1:
      say: S la=DEFINITE confiance=trust-noun | V se=REFLEXIVE construit=build | T au_fil_des=during:au_fil_de+DEFINITE années=year , | L2 mais=but@parallel-halves | S2 [ elle=it:elle ] | V2 se=REFLEXIVE perd=lose | T2 en=in:en quelques=a-few secondes=second-time .
      clauses: 2=main
      also: T , S V , L2 (S2 V2 T2 / T2 S2 V2) / S V T , L2 T2 S2 V2
      not: se perd > perd @reflexive-verb(se) / perd se @pronoun-before-verb / se perdre @parallel-halves
    balanced-opposites.2:
      say: S la=DEFINITE gloire=fame | V est=be | C bruyante=loud et=and éphémère=ephemeral , | L2 tandis_que=whereas@parallel-halves | S2 la=DEFINITE véritable=genuine amitié=friendship | V2 est=be | C2 discrète=quiet:discret et=and durable=lasting .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C / S2 V2 C2 , L2 S V C
        - la gloire est éphémère et bruyante, tandis que la véritable amitié est durable et discrète.
        - la gloire est éphémère et bruyante, tandis que la véritable amitié est discrète et durable.
        - la gloire est bruyante et éphémère, tandis que la véritable amitié est durable et discrète.
    balanced-opposites.3:
      say: S nous=we | V sommes=AUXILIARY venus=come+PAST | L2 non=not:non@fixed-pair(non_pour,mais_pour) [ pas=not ] pour=so-that | V2 déplorer=lament+INFINITIVE | O2 le=DEFINITE passé=past-noun , | L3 mais=but-rather:mais pour=so-that | V3 préparer=prepare+INFINITIVE | O3 l’~=DEFINITE avenir=future .
      clauses: 3=beside-2
      also: nous sommes venus pour préparer l’avenir, non pas pour déplorer le passé.
      not: mais pour préparer > sinon pour préparer @fixed-pair(non_pour,mais_pour) / mais pour préparant / mais pour préparons @verb-form-after(pour,INFINITIVE)
    balanced-opposites.4:
      say: P dans=in la=DEFINITE solitude=solitude , | S j’~=i | V ai=AUXILIARY appris=learn+PAST | Vb à=LINKER me=self:se comprendre=understand , | L2 et=and@parallel-halves | P2 en=in:en société=companionship:la_société , | S2 [ j’~=i | V2 ai=AUXILIARY appris=learn+PAST ] | V2b à=LINKER comprendre=understand | O2 les=DEFINITE autres=other .
      clauses: 2=main
      also: (P , S V Vb / S V (P Vb)) , L2 (P2 , S2 V2 V2b O2 / S2 V2 (P2 V2b-O2))
    balanced-opposites.5:
      say: M avec=with chaque=every nouvel=new ami=friend , | S nos=our peines=sorrow | V diminuent=diminish | L2 et=and@parallel-halves | S2 nos=our joies=joy | V2 se=REFLEXIVE multiplient=multiply .
      clauses: 2=main
      also: S V L2 S2 V2 M / M , S2 V2 L2 S V / S2 V2 L2 S V M
      not: se multiplient > se multiplie @verb-agrees / se multiplier / se multipliées @parallel-halves
    story.1:
      say: S la=DEFINITE ville=town | V prévoyait=plan-verb+IMPERFECT | Vb de=LINKER démolir=demolish | O le=DEFINITE vieux=old pont=bridge délabré=derelict ; | S2 monsieur_Silva=mr-silva | V2 se=REFLEXIVE leva=stand-up+AORIST | L2 donc=so | L3 pour=so-that | V3 prendre_la_parole=speak:prendre_la_parole+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: S lequel=which:lequel d’entre=among:d’entre>of vous=you-plural , | T enfant=child , | X n’~=NEGATIVE | V a=AUXILIARY | Xb pas=not | Vb appris=learn+PAST | Vc à=LINKER pêcher=fish-verb | P du_haut_de=from:du_haut_de ce=this>that pont=bridge ?
    story.3:
      say: S il=it:il | O nous=we | V a=AUXILIARY soutenus=support+PAST | T dans=in notre=our jeunesse=youth , | L2 et=and | S2 nous=we | V2 devons=must | O2 le=it:le | V2b soutenir=support | T2 dans=in sa=its vieillesse=old-age .
      clauses: 2=main
    story.4:
      say: T après=after des=INDEFINITE applaudissements=applause retentissants=resounding , | S quelqu’un=someone | V demanda=ask+AORIST | O2 combien_de_temps=how-long | S2 il=PLACEHOLDER | V2 faudrait=need:falloir+CONDITIONAL>take-time | L3 pour=so-that | V3 planifier=plan-verb:planifier+INFINITIVE | O3 les=DEFINITE réparations=repair-noun .
      clauses: 2=O 3=under-2
    story.5:
      say: S monsieur_Silva=mr-silva | V tira=pull+AORIST>take | P de=from son=his sac=bag | O les=DEFINITE plans=technical-drawing minutieux=meticulous | O2 qu’~=RELATIVE | S2 il=he | V2 avait=AUXILIARY+IMPERFECT terminés=finish+PAST | T2 vingt=twenty ans=year:un_an plus_tôt=earlier .
      clauses: 2=in-O
  questions:
    - Qu’est-ce que monsieur Silva a rappelé à ses auditeurs ? | Leurs débuts à la pêche. | Le chemin de l’école. | Une grande inondation.
    - Qu’y avait-il dans son sac ? | Des plans pour les réparations. | Des photos de sa femme. | Une pierre du pont.

contracts:
  title: Les contrats
  patterns:
    rights-and-duties:
      name: Énoncer des droits et des devoirs
      shape:
        - S est en droit de V
        - S est tenu de V
      notes: formal-right-with(être_en_droit_de) formal-duty-with(être_tenu_de)
      forms:
        - il doit → il est tenu de
        - il peut → il a le droit de
    remote-condition:
      name: Prévoir un cas peu probable
      shape:
        - si S venait à V , S V+rait
        - dans le cas où S V+rait , S V+rait
      notes: remote-condition-with(si…_venait_à) verb-form-after(dans_le_cas_où,CONDITIONAL)
  sentences:
    rights-and-duties.1:
      say: S le=DEFINITE locataire=tenant | V est=be | C en_droit=entitled@formal-right-with(être_en_droit_de) | V2 d’~=LINKER utiliser=use+INFINITIVE | O2 le=DEFINITE jardin=garden | L3 et=and | V3 [ est=be ] | C3 tenu=obliged@formal-duty-with(être_tenu_de) | L4 de=LINKER | O4 l’~=it:le | V4 entretenir=maintain+INFINITIVE .
      clauses: 2=O 3=main 4=O3
      not: tenu de > tenu pour @verb-takes-preposition(être_tenu,de) / tenu @word-needed(de) / tenant de @formal-duty-with(être_tenu_de)
    rights-and-duties.2:
      say: S tous=all les=DEFINITE employés=employee | V sont=be tenus=obliged>require@formal-duty-with(être_tenu_de) | Vb de=LINKER se=REFLEXIVE conformer=adhere | O aux=to+DEFINITE strictes=stringent règles=rule de=of sécurité=safety du=of+DEFINITE laboratoire=laboratory .
      also:
        - tous les employés sont tenus de se conformer aux règles de sécurité strictes du laboratoire.
        - tous les employés sont tenus de se conformer aux règles strictes de sécurité du laboratoire.
        - les employés sont tous tenus de se conformer aux strictes règles de sécurité du laboratoire.
        - les employés sont tous tenus de se conformer aux règles de sécurité strictes du laboratoire.
        - les employés sont tous tenus de se conformer aux règles strictes de sécurité du laboratoire.
      not: sont tenus > sont tenu / sont tenues @word-agrees-with(tenus,employés) / ont tenus @formal-duty-with(être_tenu_de)
    rights-and-duties.3:
      say: S le=DEFINITE contrat=contract | V stipule=stipulate@formal-duty-with(stipuler_que) | L2 que=that-clause | S2 nous=we | V2 devons=must | V2b régler=pay:régler | O2 chaque=every facture=invoice | T2 dans_un_délai_de=within trente=thirty jours=day .
      clauses: 2=O
      also: S V L2 (S2 V2 V2b T2 O2 / S2 V2 , T2 , V2b O2 / , T2 , S2 V2 V2b O2)
    rights-and-duties.4:
      say: M en_tant_que=as:en_tant_que seule=sole bénéficiaire=beneficiary , | S vous=you+POLITE | V avez=have | O le=DEFINITE droit=right-entitlement@formal-right-with(avoir_le_droit_de) | V2 d’~=LINKER accepter=accept+INFINITIVE ou=or de=LINKER refuser=refuse+INFINITIVE | O2 l’~=DEFINITE héritage=inheritance .
      clauses: 2=in-O
      also:
        - S V O V2 O2 , M / S V , M , O V2 O2 / S V O , M , V2 O2
        - en tant que seule bénéficiaire, vous avez le droit de refuser ou d’accepter l’héritage.
        - vous avez le droit de refuser ou d’accepter l’héritage, en tant que seule bénéficiaire.
    rights-and-duties.5:
      say: S chaque=every participant=participant | V a=have | O droit=right-entitlement@formal-right-with(avoir_droit_à) à=to l’~=DEFINITE anonymat=anonymity , | O2 que=RELATIVE | S2 les=DEFINITE chercheurs=researcher | V2 ont=have | O2b le=DEFINITE devoir=duty@formal-duty-with(avoir_le_devoir_de) | V2b de=LINKER protéger=protect .
      clauses: 2=in-O
      not: droit à > droit de / droit pour / droit @verb-takes-preposition(avoir_droit,à)
    remote-condition.1:
      say: L2 si=if | S2 l’une=one>any des=of+DEFINITE parties=party-contract | V2 venait=come+IMPERFECT>fail-to@remote-condition-with(si…_venait_à) | V2b à=LINKER manquer=fail-to:manquer>fail-to+fulfill | O2 à=to ses=its obligations=obligation contractuelles=contractual , | S l’~=DEFINITE accord=agreement | V prendrait_fin=end-verb:prendre_fin+CONDITIONAL | T immédiatement=immediately .
      also:
        - S V T L2 S2 V2 V2b O2
        - S , L2 S2 V2 V2b O2 , V T
      not: venait > viendrait / viendra / vienne @verb-form-after(si,IMPERFECT)
    remote-condition.2:
      say: L2 dans_le_cas_où=if:dans_le_cas_où@remote-condition-with(dans_le_cas_où) | S2 vous=you+POLITE | X2 ne=NEGATIVE | V2 rembourseriez=repay+CONDITIONAL | X2b pas=not>fail-to | O2 le=DEFINITE prêt=loan | T2 à_temps=on-time:à_temps , | S des=INDEFINITE intérêts=interest-money supplémentaires=additional | V s’~=REFLEXIVE accumuleraient=accrue+CONDITIONAL .
      also: L2 S2 X2 V2 X2b T2 O2 , S V / S V L2 S2 X2 V2 X2b (O2 T2)
      not: rembourseriez > remboursiez / rembourser @verb-form-after(dans_le_cas_où,CONDITIONAL) / rembourserait @verb-agrees
    remote-condition.3:
      say: M dans=in le=DEFINITE cas=case@remote-condition-with(dans_le_cas_improbable_de) improbable=unlikely d’~=of un=INDEFINITE litige=dispute , | S une=INDEFINITE experte=expert+FEMININE indépendante=independent | V servira=serve+FUTURE>mediate | C de=as:de médiatrice=mediate+PART .
      also:
        - S V C M / S , M , V C
        - S V , M , C
    remote-condition.4:
      say: L2 si=if | S2 un=INDEFINITE doute=doubt-noun | V2 venait=come+IMPERFECT>arise@remote-condition-with(si…_venait_à) | V2b à=LINKER surgir=arise:surgir | M2 sur=about:sur l’~=DEFINITE authenticité=authenticity du=of+DEFINITE tableau=painting , | S nous=we | V rembourserions=refund-verb+CONDITIONAL | M intégralement=entirely:intégralement>whole | O le=DEFINITE prix=price .
      also: L2 S2 (V2-V2b M2) , S V (M O) / S V (M O) L2 S2 (V2-V2b M2)
    remote-condition.5:
      say: L2 si/s’~=if | S2 les=DEFINITE acheteurs=buyer | V2 venaient=come+IMPERFECT>withdraw@remote-condition-with(si…_venaient_à) | V2b à=LINKER se=REFLEXIVE retirer=withdraw | O2 de=from la=DEFINITE vente=sale , | S ils=they | V perdraient=forfeit+CONDITIONAL | M irrévocablement=irrevocably | O leur=their acompte=deposit .
      also:
        - L2 S2 V2 V2b O2 , S V O M
        - les acheteurs perdraient irrévocablement leur acompte s’ils venaient à se retirer de la vente.
        - les acheteurs perdraient leur acompte irrévocablement s’ils venaient à se retirer de la vente.
        - s’ils venaient à se retirer de la vente, les acheteurs perdraient irrévocablement leur acompte.
        - s’ils venaient à se retirer de la vente, les acheteurs perdraient leur acompte irrévocablement.
        - les acheteurs, s’ils venaient à se retirer de la vente, perdraient irrévocablement leur acompte.
      not: venaient à > viendraient à / viendront à @verb-form-after(si,IMPERFECT) / venait à @verb-agrees
    story.1:
      say: L2 avant=before de=LINKER | V2 laisser=leave-behind+INFINITIVE | O2 son=his chat=cat | R2 à=to>with Mia=mia , | S monsieur_Silva=mr-silva | R lui=she+DATIVE | V remit=hand-verb+AORIST | O un=INDEFINITE contrat=contract détaillé=detailed .
    story.2:
      say: S le=DEFINITE chat=cat | V a=have>be droit=right-entitlement>entitled | O au=to+DEFINITE canapé=sofa , | L2 et=and | S2 vous=you+POLITE | V2 êtes=be | C2 tenue=obliged | V2b de=LINKER servir=serve | O2 le=DEFINITE petit-déjeuner=breakfast | T2 à=at cinq=five heures=hour>oclock .
      clauses: 2=main
    story.3:
      say: L2 dans_le_cas_où=if:dans_le_cas_où | S2 vous=you+POLITE | X2 ne=NEGATIVE | V2 vous=REFLEXIVE réveilleriez=wake-up+CONDITIONAL | X2b pas=not>fail-to , | S le=DEFINITE chat=cat | V exprimerait=express+CONDITIONAL | O ses=its griefs=grievance | T sans=without délai=delay:le_délai .
    story.4:
      say: S Mia=mia | V obéit=obey+AORIST | M scrupuleusement=diligently | L2 et=and , | T2 pendant=for-duration une=one semaine=week entière=whole , | S2 elle=she | X2 ne=NEGATIVE | V2 fut=be+AORIST | T2b jamais=never | C2 en_retard=late .
      clauses: 2=main
    story.5:
      say: L2 quand=when-link | S2 monsieur_Silva=mr-silva | V2 revint=return+AORIST , | S les=DEFINITE clients=client de=of Mia=mia , stupéfaits=astonished , | O le=he | V supplièrent=beg+AORIST | Vb de=LINKER prolonger=prolong | Ob le=DEFINITE contrat=contract .
  questions:
    - Qu’est-ce que le contrat imposait à Mia ? | De servir le petit-déjeuner à cinq heures. | D’arroser le jardin. | D’appeler tous les soirs.
    - Pourquoi les clients voulaient-ils que le contrat soit prolongé ? | Mia était enfin ponctuelle. | Mia avait baissé ses prix. | Ils aimaient jouer avec le chat.

research:
  title: La recherche
  patterns:
    to-what-extent:
      name: Dire dans quelle mesure une chose est vraie
      shape:
        - S V dans quelle mesure S V
        - S V dans la mesure où S V
      notes: extent-with(dans_quelle_mesure) extent-with(dans_la_mesure_où) indirect-question-order
    denying-an-inference:
      name: Rejeter une conclusion hâtive
      shape:
        - ce n’est pas parce que S V que S V
        - S ne signifie pas que S V
      notes: deny-inference-with(ce_n’est_pas_parce_que…_que) deny-inference-with(il_ne_s’ensuit_pas_que)
  sentences:
    to-what-extent.1:
      say: S l’~=DEFINITE étude=study-noun | V examine=examine | M2 dans=in quelle=which mesure=extent@extent-with(dans_quelle_mesure) | S2 le=DEFINITE manque=lack-noun de=of sommeil=sleep-noun | V2 affecte=affect | O2 les=DEFINITE capacités=ability cognitives=cognitive .
      clauses: 2=O
      not: dans quelle > dans quel @word-agrees-with(quelle,mesure) / sur quelle / dans laquelle @fixed-expression(dans_quelle_mesure)
    to-what-extent.2:
      say: S nous=we | X ne=NEGATIVE | V savons=know | Xb pas=not | T encore=yet | M2 dans=in quelle=which mesure=extent@extent-with(dans_quelle_mesure) | S2 le=DEFINITE bruit=noise | V2 entrave=hinder | O2 la=DEFINITE communication=communication entre=between [ les=DEFINITE ] baleines=whale .
      clauses: 2=O
      also: S X V T M2 S2 V2 O2 ~Xb
    to-what-extent.3:
      say: S une=INDEFINITE hypothèse=hypothesis | X@fixed-pair(ne,que) n’~=only:ne…_que+PART | V est=be | C utile=useful | Xb@fixed-pair(ne,que) que=only:ne…_que | L2 dans=in la=DEFINITE mesure=extent@extent-with(dans_la_mesure_où) où=where-link>that-clause | S2 elle=it:elle | V2 peut=can | V2b être=PASSIVE testée=test-verb .
      not: où > dont / quand / qui @fixed-expression(dans_la_mesure_où)
    to-what-extent.4:
      say: S j’~=i | V avais=AUXILIARY+IMPERFECT sous-estimé=underestimate+PAST | M2 à=to quel=which point=degree:le_point@extent-with(à_quel_point) | S2 mes=my propres=own préjugés=preconception | V2 pouvaient=can+IMPERFECT | V2b fausser=skew | O2 les=DEFINITE résultats=result .
      clauses: 2=O
      not: à quel > à quelle @word-agrees-with(quel,point) / dans quel / auquel @fixed-expression(à_quel_point)
    to-what-extent.5:
      say: M dans=in quelle=which mesure=extent@extent-with(dans_quelle_mesure) | S l’~=DEFINITE exactitude=accuracy de=of vos=your+POLITE prévisions=forecast:la_prévision | V dépend=depend - | Sb elle=it:elle>accuracy@pronoun-repeats-noun(elle) | O des=of+DEFINITE données=data météorologiques=meteorological locales=local ?
      also: M S V O / S V (M O) ~Sb
    denying-an-inference.1:
      say: S une=INDEFINITE corrélation=correlation entre=between deux=two choses=thing | X ne=NEGATIVE | V signifie=mean@deny-inference-with(ne_signifie_pas_que) | Xb pas=not | L2 que=that-clause | S2 l’une=one | V2 cause=cause | O2 l’autre=other .
      clauses: 2=O
      not: que > de / quoi / dont @that-clause-with(que)
    denying-an-inference.2:
      say: S ce=this | X n’~=NEGATIVE | V est=be>mean | Xb pas=not | L2 parce_qu’~=because@deny-inference-with(ce_n’est_pas_parce_que…_que) | S2 un=INDEFINITE éminent=eminent professeur=professor | V2 soutient=support | O2 une=INDEFINITE théorie=theory | L3 qu’~=that-clause | S3 elle=it:elle | V3 est=be | C3 juste=correct .
      also: ce n’est pas parce qu’un professeur éminent soutient une théorie qu’elle est juste.
    denying-an-inference.3:
      say: S le=DEFINITE changement=change-noun | V est=be | C presque=almost imperceptible=imperceptible , | L2 mais=but | S2 il=PLACEHOLDER | X2 ne=NEGATIVE | V2 s’~=REFLEXIVE ensuit=follow-logically@deny-inference-with(il_ne_s’ensuit_pas_que) | X2b pas=not | L3 que=that-clause | S3 nous=we | V3 puissions=can+SUBJUNCTIVE@subjunctive-for-unreal | O3 l’~=it:le | V3b ignorer=ignore .
      clauses: 2=main 3=S2b
      not: il ne s’~ ensuit pas > ne s’~ ensuit pas @word-needed(il) / il n’~ ensuit pas @reflexive-verb(se) / il ne pas s’~ ensuit @negation-around-verb(ne,pas)
    denying-an-inference.4:
      say: S [ le=DEFINITE fait=fact | V2 de=LINKER ] trouver=find+INFINITIVE | O2 ces=this artefacts=artifact | P2 ici=here | X ne=NEGATIVE | V prouve=prove@deny-inference-with(ne_prouve_pas_que) | Xb pas=not | L3 qu’~=that-clause | S3 ils=they | V3 ont=AUXILIARY été=PASSIVE+PAST fabriqués=make:fabriquer | P3 ici=here .
      clauses: 2=in-S 3=O
      also: S V2 P2 O2 X V Xb L3 S3 V3 P3
    denying-an-inference.5:
      say: S on=one-general | X ne=NEGATIVE | V saurait=know+CONDITIONAL>can@literary-form(ne_saurait) | Vb conclure=conclude@deny-inference-with(on_ne_saurait_conclure_que) | M de=from preuves=evidence aussi=so-degree:aussi>such maigres=meager | L2 que=that-clause | S2 cet=this additif_alimentaire=food-additive | V2 est=be | C2 inoffensif=harmless .
      clauses: 2=O
      also: M , S X V Vb L2 S2 V2 C2 / S X V , M , Vb L2 S2 V2 C2
      not: saurait conclure > saurait conclu @verb-form-after(saurait,INFINITIVE) / saurait à conclure @word-not-needed(à) / sauraient conclure @verb-agrees
    story.1:
      say: S Nina=nina | V évaluait=measure:évaluer+IMPERFECT | M2 dans=in quelle=which mesure=extent | S2 la=DEFINITE couleur=color | V2 influence=influence-verb | O2 le=DEFINITE comportement=behavior des=of+DEFINITE abeilles=bee .
      clauses: 2=O
    story.2:
      say: S ses=her résultats=result | V semblaient=seem+IMPERFECT | C sans_équivoque=unequivocal , | L2 puisque=because:puisque | S2 presque=almost toutes=all>every les=DEFINITE abeilles=bee | V2 volaient=fly+IMPERFECT | P2 vers=toward les=DEFINITE fleurs=flower bleues=blue , près=near>next-to de=of la=DEFINITE clôture=fence de=of Sara=sara .
    story.3:
      say: S le=DEFINITE fait=fact | L2 qu’~=that-clause | S2 elles=they | V2 se=REFLEXIVE rassemblent=gather | P2 là=there | X ne=NEGATIVE | V prouve=prove | Xb pas=not | L3 qu’~=that-clause | S3 elles=they | V3 préfèrent=prefer | O3 le=DEFINITE bleu=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: S il=PLACEHOLDER | V s’~=REFLEXIVE avéra=turn-out+AORIST | L2 que=that-clause | S2 la=DEFINITE petite=small fille=daughter de=of Sara=sara | V2 servait=serve+IMPERFECT | M2 en_cachette=surreptitiously | O2 de_l’~=PARTITIVE eau=water sucrée=sugar:sucré | R2 aux=to+DEFINITE abeilles=bee .
      clauses: 2=Sb
    story.5:
      say: S Nina=nina | V revit=revise+AORIST | O sa=her méthodologie=methodology | L2 et=and | V2 remercia=thank+AORIST | O2 sa=her plus=most jeune=young collègue=colleague | P2 dans=in l’~=DEFINITE article=article publié=publish+PARTICIPLE .
      clauses: 2=main
  questions:
    - Pourquoi les abeilles se rassemblaient-elles près de la clôture ? | Une enfant leur donnait de l’eau sucrée. | Elles préféraient les fleurs bleues. | L’endroit était à l’abri du vent.
    - Qui Nina a-t-elle remercié dans son article ? | La fille de Sara. | Son professeur. | Monsieur Silva.

diplomacy:
  title: La diplomatie
  patterns:
    softened-disagreement:
      name: Exprimer son désaccord en douceur
      shape:
        - je me demande si S ne V+rait pas C
        - je ne suis pas sûr que S V
      notes: soften-with(je_me_demande_si) verb-form-after(pas_sûr_que,SUBJUNCTIVE)
      forms: c’est → ne serait-ce pas
    tactful-refusal:
      name: Refuser avec tact
      shape:
        - S V , mais je crains de V
        - nous regrettons de ne pas V
      notes: tactful-refusal-with(je_crains_de) soften-with(je_préférerais)
      forms: nous ne pouvons pas → nous ne sommes pas en mesure de
  sentences:
    softened-disagreement.1:
      say: X sauf_votre_respect=with-all-due-respect , | S je=i | V me=REFLEXIVE demande=wonder@soften-with(je_me_demande_si) | L2 si=whether | S2 cette=this tactique=tactic | X2 ne=NEGATIVE | V2 serait=be+CONDITIONAL | X2b pas=not | C2 quelque_peu=somewhat contre-productive=counterproductive .
      clauses: 2=O
      also: S V , X , L2 S2 X2 V2 X2b C2 / S V L2 S2 X2 V2 X2b C2 , X / S V L2 , X , S2 X2 V2 X2b C2
      not: si > que / est-ce_que / quoi @indirect-question-with(si)
    softened-disagreement.2:
      say: S je=i | V comprends=understand | O ta=your frustration=frustration , | L2 mais=but | S2 je=i | X2 ne=NEGATIVE | V2 suis=be | X2b pas=not | C2 sûr=certain@soften-with(je_ne_suis_pas_sûr_que) | L3 qu’~=that-clause | S3 il=he | V3 ait=AUXILIARY+SUBJUNCTIVE agi=act+PAST | M3 par=by>because-of méchanceté=malice .
      clauses: 2=main 3=O2
      not: ait > aie @verb-agrees / soit @auxiliary-choice(agir,avoir) / avoir @verb-form-after(pas_sûr_que,SUBJUNCTIVE)
    softened-disagreement.3:
      say: S tu=you | V as=have>be | X peut-être=perhaps>may+quite-possibly@soften-with(peut-être) | O raison=reason>right-person , | L2 mais=but | S2 un=INDEFINITE ton=tone plus=more conciliant=conciliatory | X2 ne=NEGATIVE | O2 nous=we | V2 aiderait=help+CONDITIONAL - | S2b il=it:il>tone@pronoun-repeats-noun(il) | X2b pas=not | M2 davantage=more:davantage ?
      clauses: 2=main
      also:
        - X V - S O , L2 S2 X2 O2 V2 - S2b X2b M2
        - (S V X O / X V - S O) , L2 S2 X2 O2 V2 X2b M2 ~S2b
    softened-disagreement.4:
      say: S nous=we | V voyons=see | O les=DEFINITE choses=thing>matter | M un_peu=slightly@soften-with(un_peu) différemment=differently , | L2 car=because:car | S2 la=DEFINITE rentabilité=profitability | X2 n’~=NEGATIVE | V2 est=be | X2b pas=not | C2 notre=our seule=sole préoccupation=concern .
      clauses: 2=main
      also: S V (M O) , L2 (S2 X2 V2 X2b C2 / C2 X2 V2 X2b S2)
    softened-disagreement.5:
      say: S je=i | V me=REFLEXIVE trompe=deceive>be+mistaken | X peut-être=perhaps@soften-with(je_me_trompe_peut-être) , | L2 mais=but | S2 ces=this chiffres=figure-number | X2 ne=NEGATIVE | V2 semblent=seem | X2b pas=not | V2b étayer=substantiate | O2 votre=your+POLITE affirmation=claim-noun .
      clauses: 2=main
      also: S V X , L2 S2 V2 X2 X2b V2b O2
      not: étayer > d’~ étayer @word-not-needed(d’) / étayent / étayé @verb-form-after(sembler,INFINITIVE)
    tactful-refusal.1:
      say: L2 bien_que=although | S2 j’~=i | V2 apprécie=appreciate+SUBJUNCTIVE | O2 votre=your+POLITE généreuse=generous proposition=proposition , | S je=i | V crains=fear-verb>regret@tactful-refusal-with(je_crains_de) | L3 de=LINKER | V3 devoir=must+INFINITIVE | O3 [ la=it:la ] | V3b décliner=decline .
      clauses: 3=O
      also:
        - S V L3 V3 O3 V3b , L2 S2 V2 O2
        - bien que j’apprécie votre proposition généreuse, je crains de devoir la décliner.
        - je crains de devoir la décliner, bien que j’apprécie votre proposition généreuse.
      not: de devoir > à devoir @verb-takes-preposition(craindre,de) / de dois / de doive @verb-form-after(de,INFINITIVE)
    tactful-refusal.2:
      say: S nous=we | V regrettons=regret@tactful-refusal-with(nous_regrettons_de) | L2 de=LINKER | X2 ne=NEGATIVE pas=not | V2 être=be+INFINITIVE | C2 en_mesure=able:en_mesure_de | V2b de=LINKER subventionner=subsidize | O2 votre=your festival=festival | T2 cette=this année=year .
      clauses: 2=O
      also: T2 , S V L2 X2 V2 C2 V2b O2 / S V L2 X2 V2 (C2 , T2 , V2b / , T2 , C2 V2b / C2 V2b T2) O2
      not: ne pas être > pas ne être @word-before-word(ne,pas) / ne pas sommes / ne pas soyons @verb-form-after(de,INFINITIVE)
    tactful-refusal.3:
      say: S je=i | V suis=be | C touchée=touched | M par=by votre=your confiance=trust-noun , | L2 mais=but | S2 je=i | V2 préférerais=prefer+CONDITIONAL@soften-with(je_préférerais) | X2@negation-before-denied ne=NEGATIVE pas=not | V2b servir=serve>act | C2 d’~=as:de intermédiaire=intermediary .
      clauses: 2=main
    tactful-refusal.4:
      say: S j’~=i | V éditerais=edit+CONDITIONAL | M volontiers=gladly | O l’~=DEFINITE anthologie=anthology , | L2 mais=but | S2 mon=my emploi_du_temps=schedule | V2 est=be | X2 malheureusement=unfortunately@tactful-refusal-with(malheureusement) | C2 plein=full .
      clauses: 2=main
      also: S V (M O) , L2 (X2 , S2 V2 C2 / S2 V2 X2 C2 / S2 V2 C2 , X2 / S2 , X2 , V2 C2)
    tactful-refusal.5:
      say: L2 bien_que=although | S2 nous=we | X2 ne=NEGATIVE | V2 soyons=be+SUBJUNCTIVE | X2b pas=not | C2 opposés=averse | M2 à=to une=INDEFINITE collaboration=collaboration future=future-adj , | S nous=we | X ne=NEGATIVE | V pouvons=can | Xb malheureusement=unfortunately@tactful-refusal-with(malheureusement) | Xc [ pas=not ] | Vb accepter=accept | O ces=this conditions=terms .
      also:
        - (S X V Xb / Xb , S X V) Xc Vb O , L2 S2 X2 V2 X2b C2 M2 / L2 S2 X2 V2 X2b C2 M2 , (Xb , S X V Xc Vb O / S X V Xc Vb O , Xb)
        - bien que nous ne soyons pas opposés à une future collaboration, nous ne pouvons malheureusement pas accepter ces conditions.
        - nous ne pouvons malheureusement pas accepter ces conditions, bien que nous ne soyons pas opposés à une future collaboration.
        - bien que nous ne soyons pas opposés à une future collaboration, malheureusement, nous ne pouvons pas accepter ces conditions.
        - malheureusement, nous ne pouvons pas accepter ces conditions, bien que nous ne soyons pas opposés à une future collaboration.
        - Xb , L2 S2 X2 V2 X2b C2 M2 , S X V Xc Vb O
      not: soyons > sommes / serons / étions @verb-form-after(bien_que,SUBJUNCTIVE)
    story.1:
      say: S Omar=omar , | S2 qui=RELATIVE | O2 se=self:se | V2 considérait=consider-regard+IMPERFECT | C2 comme=as un=INDEFINITE virtuose=virtuoso de=of la=DEFINITE guitare=guitar , | V proposa=offer+AORIST | Vb de=LINKER jouer=play-music | T chaque=every soir=evening | P dans=in le=DEFINITE restaurant=restaurant de=of Tom=tom .
      clauses: 2=in-S
    story.2:
      say: L2 bien_que=although | S2 j’~=i | V2 apprécie=value-verb+SUBJUNCTIVE | O2 ton=your offre=offer-noun , | S je=i | X ne=NEGATIVE | V saurais=know+CONDITIONAL>can | Vb priver=deprive | O ta=your famille=family | Ob de=of ta=your compagnie=companionship .
    story.3:
      say: S c’~=this>that | V est=be | C très=very attentionné=thoughtful de_ta_part=of:de_la_part_de+you , | L2 mais=but | X2@comment-first peut-être=perhaps | V2@verb-before-subject-after(peut-être) surestimes=overestimate - | S2 tu=you | M2 un_peu=slightly | O2 notre=our sacrifice=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V avoua=confess+AORIST | T enfin=finally | L2 que=that-clause | S2 les=DEFINITE chansons=song mélancoliques=melancholy d’~=of Omar=omar | V2 avaient=AUXILIARY+IMPERFECT | T2 un_jour=one-day>once | V2b fait=CAUSATIVE+PAST pleurer=cry | O2 deux=two clients=customer .
      clauses: 2=O
    story.5:
      say: T désormais=now:désormais , | S Omar=omar | X@fixed-pair(ne,que) ne=only:ne…_que+PART | V joue=play-music | Tb qu’~=only:ne…_que à=at la=DEFINITE fermeture=closing-time , | L2 et=and | S2 les=DEFINITE clients=guest:le_client | V2 se=REFLEXIVE dispersent=disperse | T2 en=in:en>within quelques=a-few minutes=minute .
      clauses: 2=main
  questions:
    - Pourquoi Tom a-t-il d’abord refusé ? | Les chansons d’Omar avaient fait pleurer des clients. | Omar demandait trop d’argent. | Le restaurant était trop petit.
    - Quand Omar joue-t-il désormais ? | À la fermeture. | À l’heure du déjeuner. | Seulement pour les anniversaires.

literature:
  title: La littérature
  patterns:
    setting-a-scene:
      name: Planter un décor
      shape:
        - S V+ait P
        - P V+ait S
      notes: imperfective-for-ongoing place-first verb-before-new-subject
      forms: une maison se dressait là → là se dressait une maison
    foreshadowing:
      name: Laisser entrevoir la suite
      shape:
        - S allait V O
        - S devait V O
        - T , S V+rait O
      notes: foreshadow-with(allait) foreshadow-with(-rait)
      forms:
        - cela va changer → cela allait changer
        - il comprendra → il comprendrait
  sentences:
    setting-a-scene.1:
      say: S le=DEFINITE lac=lake | V miroitait=shimmer+IMPERFECT@imperfective-for-ongoing | P au=at+DEFINITE clair_de_lune=moonlight , | L2 et=and | S2 une=INDEFINITE cloche=bell lointaine=distant | V2 résonnait=echo-verb+IMPERFECT | P2 dans=in>through la=DEFINITE vallée=valley .
      clauses: 2=main
      also:
        - (S V P / P , S V / P V S) , L2 (S2 V2 P2 / P2 V2 S2 / P2 , S2 V2)
        - le lac miroitait au clair de lune, et une lointaine cloche résonnait dans la vallée.
        - (S2 V2 P2 / P2 V2 S2 / P2 , S2 V2) , L2 S V P
        - au clair de lune, le lac miroitait, et une lointaine cloche résonnait dans la vallée.
      not: miroitait > miroitaient @verb-agrees / était miroiter / miroité @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P au=at+DEFINITE bout=end:le_bout du=of+DEFINITE verger=orchard | V@verb-before-new-subject se=REFLEXIVE dressait=stand:se_dresser+IMPERFECT@imperfective-for-ongoing | S@new-subject-last une=INDEFINITE maison=house austère=austere avec=with un=INDEFINITE escalier=staircase en_bois=wooden branlant=rickety .
      also:
        - S V P / P , S V
        - au bout du verger se dressait une austère maison avec un escalier en bois branlant.
        - au bout du verger se dressait une maison austère avec un escalier branlant en bois.
        - au bout du verger se dressait une austère maison avec un escalier branlant en bois.
        - une austère maison avec un escalier en bois branlant se dressait au bout du verger.
        - une maison austère avec un escalier branlant en bois se dressait au bout du verger.
        - une maison austère se dressait au bout du verger, avec un escalier en bois branlant.
      not: se dressait > dressait @reflexive-verb(se) / dressait se @pronoun-before-verb / se dressaient @verb-agrees
    setting-a-scene.3:
      say: P dehors=outside-adv , | S la=DEFINITE tempête=gale | V soufflait=blow+IMPERFECT@imperfective-for-ongoing , | L2 tandis_qu’~=whereas>while | P2 à_l’intérieur=inside-adv | S2 les=DEFINITE voyageurs=traveler | V2 se=REFLEXIVE blottissaient=huddle+IMPERFECT | P2b autour_d’~=around une=INDEFINITE bougie=candle vacillante=flicker+PARTICIPLE .
      also:
        - (P V S / S V P) , L2 P2 S2 V2 P2b / L2 P2 S2 V2 P2b , (P S V / P V S / S V P)
        - (P , S V / P V S / S V P) , L2 P2 , P2b , (S2 V2)
    setting-a-scene.4:
      say: P bien=very:bien>high au-dessus_de=over la=DEFINITE ville=town endormie=asleep>sleep , | S un=INDEFINITE hibou=owl solitaire=solitary | V était=be+IMPERFECT perché=perch@lasting-state(était_perché) | Pb sur=on un=INDEFINITE balcon=balcony de=of fer=iron ouvragé=ornate .
      also:
        - S V Pb , P / S V P , Pb / P , Pb , (S V) / Pb , P , (S V)
        - P V S , Pb / S , P , V Pb / P , S , Pb , V
    setting-a-scene.5:
      say: S la=DEFINITE marée=tide | V descendait=descend+IMPERFECT>ebb@imperfective-for-ongoing , | L2 et=and | S2 le=DEFINITE port=harbor désert=empty:désert | V2 sentait=smell+IMPERFECT | O2 le=DEFINITE sel=salt .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V
      not: sentait > sentait de @verb-takes-direct-object(sentir) / se sentait @word-not-needed(se) / sentaient @verb-agrees
    foreshadowing.1:
      say: S elle=she | V était=be+IMPERFECT loin=far-from>not | Vb de=LINKER se=REFLEXIVE douter=suspect:se_douter>know | L2 que=that-clause | S2 cette=this broutille=trifle | V2 allait=go+IMPERFECT>FUTURE@foreshadow-with(allait) | V2b changer=change:changer | O2 le=DEFINITE cours=course-direction de=of sa=her vie=life .
      clauses: 2=O
      not: allait changer > ira changer @tense-matches-time / allait changé @verb-form-after(allait,INFINITIVE) / allait à changer @word-not-needed(à)
    foreshadowing.2:
      say: T des=INDEFINITE années=year plus_tard=later , | S il=he | V se=REFLEXIVE souviendrait=remember+CONDITIONAL@foreshadow-with(-rait) | O de=of son=her sourire=smile-noun énigmatique=inscrutable | L2 et=and | O2b@pronoun-before-verb en=of:en+it>its | V2 comprendrait=understand+CONDITIONAL | T2 enfin=finally | O2 le=DEFINITE sens=meaning .
      clauses: 2=main
      also:
        - (T , S V O / S V O T / S V , T , O) L2 (O2b V2 T2 / T2 O2b V2) O2
        - des années plus tard, il se souviendrait de son énigmatique sourire et en comprendrait enfin le sens.
        - T , S V O L2 O2b V2 O2 T2
    foreshadowing.3:
      say: S aucun=none>nobody de=of nous=we | X ne=NEGATIVE | V soupçonnait=suspect+IMPERFECT@foreshadow-with(ne_soupçonnait_alors) | T alors=at-that-time | L2 que=that-clause | S2 cette=this pluie=rain fine=gentle:fin | V2 annonçait=herald+IMPERFECT | O2 la=DEFINITE crue=flood:la_crue du=of+DEFINITE siècle=century .
      clauses: 2=O
      also:
        - T , S X V L2 S2 V2 O2 / S , T , X V L2 S2 V2 O2
        - aucun de nous ne soupçonnait alors que cette fine pluie annonçait la crue du siècle.
        - alors, aucun de nous ne soupçonnait que cette fine pluie annonçait la crue du siècle.
      not: soupçonnait > soupçonnait pas @word-not-needed(pas) / soupçonnions / soupçonnaient @verb-agrees
    foreshadowing.4:
      say: S ce=it:ce | V devait=must+IMPERFECT>FUTURE@foreshadow-with(devait) | Vb être=be | C leur=their dernier=last été=summer ensemble=together | T avant=before la=DEFINITE brouille=rift entre=between leurs=their familles=family .
      also: T , S V Vb C
      not: devait être > était à être @foreshadow-with(devait) / devait été @verb-form-after(devait,INFINITIVE) / devait d’~ être @word-not-needed(d’)
    foreshadowing.5:
      say: S le=DEFINITE temps=time | V allait=go+IMPERFECT>FUTURE@foreshadow-with(allait) | T finalement=eventually | R me=i | Vb donner_raison=vindicate , | L2 mais=but | T2 ce_soir-là=evening+that , | S2 mon=my avertissement=warning | V2 fut=PASSIVE+AORIST@literary-form(fut) accueilli=receive:accueillir | M2 par=by>with des=INDEFINITE moqueries=derision .
      clauses: 2=main
      also: (S V T R Vb / T , S V R Vb / S V R Vb T) , L2 (T2 , S2 V2 M2 / S2 V2 (T2 M2) / S2 , T2 , V2 M2)
    story.1:
      say: S le=DEFINITE brouillard=fog | V s’~=REFLEXIVE étendait=lie:s’étendre+IMPERFECT | P sur=on>over la=DEFINITE rivière=river , | L2 et=and | S2 une=INDEFINITE silhouette=figure-person esseulée=forlorn | V2 attendait=wait+IMPERFECT , | C2 assise=sit+PARTICIPLE , | O2 le=DEFINITE dernier=last bus=bus .
      clauses: 2=main
    story.2:
      say: S c’~=it:ce | V était=be+IMPERFECT | C Léo=leo , | S2 qui=RELATIVE | V2 ruminait=brood+IMPERFECT | O2 au_sujet=about du=of+DEFINITE roman=novel | O3 que=RELATIVE | S3 neuf=nine éditeurs=publisher | V3 avaient=AUXILIARY+IMPERFECT | T3 déjà=already | V3b refusé=refuse+PAST>reject .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S il=he | V laissa=leave-behind+AORIST | O le=DEFINITE manuscrit=manuscript | P sur=on le=DEFINITE banc=bench , | L2 sans=without>not | V2 se=REFLEXIVE douter=suspect:se_douter+INFINITIVE>know | L3 qu’~=that-clause | S3 il=it:il | R3 lui=he+DATIVE | V3 reviendrait=return+CONDITIONAL | T3 dans=in>within la=DEFINITE semaine=week .
      clauses: 3=O2
    story.4:
      say: S le=DEFINITE chauffeur=driver du=of+DEFINITE bus=bus | O le=it:le | V trouva=find+AORIST , | O2 le=it:le | V2@shared-subject lut=read+AORIST | T2 en_une_nuit=overnight | L3 et=and | O3 le=it:le | V3 remit=hand-verb+AORIST | R3 à=to sa=his fille=daughter , une=INDEFINITE éditrice=editor+FEMININE .
      clauses: 2=main 3=main
    story.5:
      say: S le=DEFINITE manuscrit=manuscript>it | V revint=return+AORIST | M avec=with un=INDEFINITE contrat=contract et=and un=INDEFINITE petit_mot=note du=from+DEFINITE chauffeur=driver , | S2 qui=RELATIVE | V2 exigeait=demand+IMPERFECT | O2 une=INDEFINITE suite=sequel .
      clauses: 2=in-M
  questions:
    - Où Léo a-t-il laissé son manuscrit ? | Sur un banc. | Dans le bus. | À la bibliothèque.
    - Qui était l’éditrice ? | La fille du chauffeur. | La femme du chauffeur. | Une amie de Mia.

layers:
  title: Phrases à tiroirs
  patterns:
    nested-clauses:
      name: Emboîter une idée dans une autre
      shape: S V que S qui V … V O
      notes: nested-clauses that-clause-with(que) relative-after-noun
    the-aside:
      name: Glisser une remarque en passant
      shape: S , il faut le dire , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S je=i | V soupçonne=suspect | L2 que=that-clause | S2 l’~=DEFINITE homme=man | S3 qui=RELATIVE+SUBJECT@nested-clauses | R3 nous=we | V3 a=AUXILIARY vendu=sell+PAST | O3 cette=this horloge=clock ancienne=antique | V2 a=AUXILIARY inventé=fabricate+PAST | O2 toute=whole:tout l’~=DEFINITE histoire=story de=of son=its origine=origin .
      clauses: 2=O 3=in-S2
      also: je soupçonne que l’homme qui nous a vendu cette ancienne horloge a inventé toute l’histoire de son origine.
      not: qui nous > nous @word-needed(qui) / dont nous @word-for-this-sense(qui,dont) / qui il nous @word-not-needed(il)
    nested-clauses.2:
      say: S la=DEFINITE conservatrice=curator+FEMININE | V a=AUXILIARY admis=admit+PAST | L2 que=that-clause | S2 le=DEFINITE vase=vase | O3 que=RELATIVE+OBJECT@nested-clauses | S3 le=DEFINITE musée=museum | V3 avait=AUXILIARY+IMPERFECT acheté=buy+PAST | V2 était=be+IMPERFECT | C2 une=INDEFINITE copie=copy-imitation .
      clauses: 2=O 3=in-S2
      not: vase que > vase @word-needed(que) / vase qui @word-for-this-sense(que,qui) / vase dont @word-for-this-sense(que,dont)
    nested-clauses.3:
      say: V sais=know - | S tu=you | L2 si=whether | S2 les=DEFINITE chauffeurs=driver | L3 dont=whose-link@nested-clauses | S3 les=DEFINITE camions=truck | V3 se=RECIPROCAL sont=AUXILIARY percutés=collide+PAST | T3 hier=yesterday | V2 sont=be | T2 encore=still | P2 à=at l’~=DEFINITE hôpital=hospital ?
      clauses: 2=O 3=in-S2
      also: S V L2 S2 L3 S3 V3 T3 V2 T2 P2
      not: dont les > dont leurs @word-for-this-sense(les,leurs) / que les / qui les @whose-with(dont)
    nested-clauses.4:
      say: S je=i | V suis=be | C content=glad | L2 que=that-clause | S2 le=DEFINITE chapitre=chapter | O3 que=RELATIVE+OBJECT@nested-clauses | S3 mon=my éditrice=editor+FEMININE | V3 jugeait=consider-regard:juger+IMPERFECT | C3 superflu=superfluous | V2 soit=AUXILIARY+SUBJUNCTIVE@verb-form-after(content_que,SUBJUNCTIVE) devenu=become+PAST | C2 le=DEFINITE préféré=favorite des=of+DEFINITE lecteurs=reader .
      clauses: 2=O 3=in-S2
      also: S V C L2 S2 O3 V3 C3 S3 V2 C2
    nested-clauses.5:
      say: S les=DEFINITE médecins=doctor | V avertissent=warn | L2 que=that-clause | S2 les=DEFINITE gens=people | S3 qui=RELATIVE+SUBJECT@nested-clauses | V3 dorment=sleep | M3 trop=too peu=little-amount | V2 sont=be | C2 plus=more sujets=prone | M2 aux=to+DEFINITE infections=infection .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S la=DEFINITE décision=decision , | X@aside-after-phrase il=PLACEHOLDER faut=must:falloir le=it:le dire=say@fixed-expression(il_faut_le_dire) , | V a=AUXILIARY été=PASSIVE+PAST | Vb prise=take>make | M trop=too vite=quickly | Mb et=and sans=without aucune=none>any concertation=consultation .
      also:
        - X , S V Vb M Mb / S V , X , Vb M Mb / S V Vb , X , M Mb / S V Vb M Mb , X / S V Vb M , X , Mb
        - la décision, il faut le dire, a été prise sans aucune concertation et trop vite.
        - il faut le dire, la décision a été prise sans aucune concertation et trop vite.
        - la décision a, il faut le dire, été prise trop vite et sans aucune concertation.
      not: le dire > dire le @pronoun-before-verb / le dit @verb-form-after(il_faut,INFINITIVE) / de le dire @word-not-needed(de)
    the-aside.2:
      say: S mon=my grand_frère=older-brother , | S2 qui=RELATIVE+SUBJECT , | X2@aside-after-phrase soit_dit_en_passant=incidentally@extra-information , | V2 exècre=abhor | O2 les=DEFINITE longs=long discours=speech , | V a=AUXILIARY parlé=speak+PAST | T@duration-after-verb [ pendant=for-duration ] presque=almost deux=two heures=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 , X2 , O2 , V T / S , S2 V2 O2 , X2 , V T / X2 , S , S2 V2 O2 , V T
        - S , X2 , S2 V2 O2 , V T
    the-aside.3:
      say: S la=DEFINITE route=road de=of montagne=mountain , | L2 comme=as@extra-information | S2 vous=you+POLITE | V2 vous=REFLEXIVE en=of:en+it souvenez=remember | X2 sans_doute=probably:sans_doute , | V est=be | C notoirement=notoriously dangereuse=dangerous>treacherous | T en=in:en hiver=winter .
      also:
        - L2 S2 V2 X2 , (S V C T / T , S V C) / S V C T , L2 S2 V2 X2 / S V , L2 S2 V2 X2 , C T / T , S , L2 S2 V2 X2 , V C / T , L2 S2 V2 X2 , S V C / S , S2 V2 X2 , V C T ~L2
        - S , L2 S2 V2 X2 , V T C / L2 S2 V2 X2 , S V T C
        - S2 V2 X2 , S V C T / S V C T , S2 V2 X2 / S V , S2 V2 X2 , C T ~L2
      not: en souvenez > souvenez en @pronoun-before-verb / y souvenez @word-for-this-sense(en,y) / en souvenir @verb-agrees
    the-aside.4:
      say: S sa=her ressemblance=resemblance avec=with sa=her mère=mother , | L2@extra-information [ et=and ] | S2 je=i | X2 n’~=NEGATIVE | V2 exagère=exaggerate@extra-information | X2b pas=not , | V est=be | C vraiment=really troublante=uncanny .
      also:
        - S V , L2 S2 X2 V2 X2b , C / S V C , L2 S2 X2 V2 X2b
        - S2 X2 V2 X2b , S V C
    the-aside.5:
      say: S notre=our méthode=method , | L2 si=if@extra-information | S2 l’on=one-general | V2 peut=can | V2b appeler=call-name:appeler | O2@object-after-verb cela=it | C2 une=INDEFINITE méthode=method , | V était=be+IMPERFECT | C plutôt=rather désordonnée=haphazard | T au_début=at-first .
      also:
        - T , S , L2 S2 V2 V2b O2 C2 , V C / S , L2 S2 V2 V2b O2 C2 , V T C / (S V C T / T , S V C) , L2 S2 V2 V2b O2 C2
        - S V , L2 S2 V2 V2b O2 C2 , C T / T , S V , L2 S2 V2 V2b O2 C2 , C / L2 S2 V2 V2b O2 C2 , S V (C T)
      not: peut > puisse / pourra / pourrait @verb-form-after(si,PRESENT)
    story.1:
      say: S Léo=leo | V craignait=fear-verb+IMPERFECT | L2 que=that-clause | S2 les=DEFINITE amis=friend | S3 qui=RELATIVE | V3 avaient=AUXILIARY+IMPERFECT inspiré=inspire+PAST | O3 ses=his personnages=character-story | V2 ne=PARTICLE@empty-negative(craindre_que) prennent_mal=resent+SUBJUNCTIVE | O2 leur=their portrait=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S le=DEFINITE roman=novel , | X@aside-after-phrase il=PLACEHOLDER faut=must:falloir l’~=it:le admettre=admit , | V décrivait=describe+IMPERFECT | M en_détail=in-detail | O toutes=all leurs=their manies=idiosyncrasy .
    story.3:
      say: X@comment-first à=to sa=his grande=great-degree consternation=consternation , | S madame_Novak=ms-novak , | Sb@extra-information le=DEFINITE modèle=model-original de=of sa=his reine=queen hautaine=haughty , | V demanda=ask-request+AORIST | L2 à=LINKER | O2 le=he | V2 voir=see+INFINITIVE .
      clauses: 2=O
    story.4:
      say: S je=i | V pense=think | L2 que=that-clause | S2 la=DEFINITE reine=queen , | O3 que=RELATIVE | S3 tout_le_monde=everyone | V3 dit=say>call-name | C3 difficile=difficult , | V2 est=be | C2 votre=your+POLITE seul=sole personnage=character-story sensé=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T puis=then:puis , | M sans=without un=INDEFINITE mot=word de=of reproche=reproach , | S elle=she | R lui=he+DATIVE | V remit=hand-verb+AORIST | O une=INDEFINITE liste=list de=of quarante=forty fautes=mistake:la_faute d’~=of orthographe=spelling .
  questions:
    - Que pensait madame Novak de la reine ? | Qu’elle était sensée. | Qu’elle était cruelle. | Qu’elle était ennuyeuse.
    - Qu’a-t-elle remis à Léo ? | Une liste de fautes. | Une lettre de son avocat. | Un livre à dédicacer.

near-misses:
  title: De justesse
  patterns:
    deciding-factor:
      name: Nommer ce qui a fait toute la différence
      shape:
        - sans M , S aurait V
        - s’il n’y avait pas O , S V+rait
      notes: were-it-not-with(sans) unreal-result-with(aurait)
    on-the-verge:
      name: Être sur le point de se produire
      shape:
        - S est sur le point de V
        - S est au bord de C
      notes: on-the-verge-with(sur_le_point_de) on-the-verge-with(au_bord_de)
  sentences:
    deciding-factor.1:
      say: M sans=without@were-it-not-with(sans) la=DEFINITE subvention=subsidy annuelle=annual , | S le=DEFINITE théâtre=theater | V aurait=AUXILIARY+CONDITIONAL | Vb fermé=close+PAST | T depuis_longtemps=long-ago:depuis_longtemps .
      also:
        - S V (Vb T) M / M , S V T Vb / S , M , V Vb T
        - S , M , V T Vb
      not: aurait > auraient @verb-agrees / ait / ayant @form-needed(CONDITIONAL)
    deciding-factor.2:
      say: M sans=without@were-it-not-with(sans) vos=your+POLITE sages=wise conseils=counsel , | S j’~=i | V aurais=AUXILIARY+CONDITIONAL signé=sign+PAST | O ce=this>that contrat=contract .
      also:
        - S V O M
        - sans vos conseils sages, j’aurais signé ce contrat.
        - j’aurais signé ce contrat sans vos conseils sages.
      not: aurais > aurai / aie @form-needed(CONDITIONAL) / aurait @verb-agrees
    deciding-factor.3:
      say: L2 s’~=if@were-it-not-with(s’il_n’y_avait_pas) | S2 il=PLACEHOLDER | X2 n’~=NEGATIVE | V2 y=exist+PART avait=exist+IMPERFECT>be | X2b [ pas=not ] | O2@existing-thing-after-verb la=DEFINITE corvée=drudgery quotidienne=daily de=of [ la=DEFINITE ] vaisselle=dishes , | S mon=my travail=job:le_travail | V serait=be+CONDITIONAL | C parfait=perfect .
      also:
        - S V C L2 S2 X2 V2 X2b O2
        - s’il n’y avait pas la corvée de la vaisselle quotidienne, mon travail serait parfait.
        - mon travail serait parfait s’il n’y avait pas la corvée de la vaisselle quotidienne.
        - s’il n’y avait pas la quotidienne corvée de la vaisselle, mon travail serait parfait.
      not: avait > aurait / ait / aura @verb-form-after(si,IMPERFECT)
    deciding-factor.4:
      say: M sans=without@were-it-not-with(sans) la=DEFINITE remarquable=remarkable agilité=agility de=of notre=our gardienne_de_but=goalkeeper+FEMININE , | S nous=we | V aurions=AUXILIARY+CONDITIONAL perdu=lose-game+PAST | O la=DEFINITE finale=final-match .
      also: S V O M
    deciding-factor.5:
      say: M sans=without@were-it-not-with(sans) sa=his timidité=timidity , | S tout_le_monde=everyone | V connaîtrait=know:connaître+CONDITIONAL | O ses=his aptitudes=aptitude pour=for la=DEFINITE musique=music .
      also: S V O , M / S , M , V O
    on-the-verge.1:
      say: S l’~=DEFINITE entreprise=company | V était=be+IMPERFECT | C au=at+DEFINITE bord=verge@on-the-verge-with(au_bord_de) de=of la=DEFINITE faillite=collapse-noun:la_faillite | L2 quand=when-link | S2 une=INDEFINITE philanthrope=philanthropist | V2 a=AUXILIARY payé=pay+PAST | O2 ses=its dettes=debt .
      also:
        - L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
        - S2 V2 O2 L2 S V C / S , L2 S2 V2 O2 , V C
      not: au bord de > en bord de / à bord de / au bord à @fixed-expression(au_bord_de)
    on-the-verge.2:
      say: S ces=this rivières=river | V grouillaient=teem+IMPERFECT | T autrefois=formerly | O de=with:de poissons=fish | S2 [ qui=RELATIVE | V2 sont=be ] | T2 aujourd’hui=today>now | C2 au=at+DEFINITE bord=verge@on-the-verge-with(au_bord_de) de=of l’~=DEFINITE extinction=extinction .
      clauses: 2=in-O
      also: (S V T / T , S V / S , T , V) O S2 (V2 (T2 C2) / T2 V2 C2)
    on-the-verge.3:
      say: S j’~=i | V étais=be+IMPERFECT | C sur=on le=DEFINITE point=verge:le_point@on-the-verge-with(sur_le_point_de) | Vb de=LINKER réprimander=rebuke | O mon=my assistant=assistant | L2 quand=when-link | S2 j’~=i | V2 ai=AUXILIARY remarqué=notice+PAST | O2 ma=my propre=own erreur=mistake .
      also: L2 S2 V2 O2 , S V C Vb O / L2 S V C Vb O , S2 V2 O2 / S2 V2 O2 L2 S V C Vb O
      not: de réprimander > à réprimander @fixed-expression(sur_le_point_de) / de réprimandant / de réprimandé @verb-form-after(de,INFINITIVE)
    on-the-verge.4:
      say: T après=after des=INDEFINITE années=year de=of conjectures=conjecture , | S les=DEFINITE scientifiques=scientist | V sont=be | C sur=on le=DEFINITE point=verge:le_point@on-the-verge-with(sur_le_point_de) | Vb d’~=LINKER élucider=unravel | O le=DEFINITE mystère=mystery .
      also: S V C Vb O , T / S , T , V C Vb O / S V , T , C Vb O
      not: sur le point > dans le point / sur point / sur la pointe @fixed-expression(sur_le_point_de)
    on-the-verge.5:
      say: S elle=she | V était=be+IMPERFECT | C si=so-degree:si ravie=elated:ravi | M de=by:de la=DEFINITE nouvelle=news | L2 qu’~=that-clause | S2 elle=she | V2 était=be+IMPERFECT | C2 au=at+DEFINITE bord=verge@on-the-verge-with(au_bord_de) des=of+DEFINITE larmes=tear .
    story.1:
      say: S Tom=tom | V était=be+IMPERFECT | C sur=on le=DEFINITE point=verge:le_point | Vb de=LINKER s’~=REFLEXIVE endormir=fall-asleep | L2 quand=when-link | S2 son=his chien=dog | V2 se=REFLEXIVE mit=begin:se_mettre_à+AORIST | V2b à=LINKER aboyer=bark | M2 frénétiquement=hysterically .
    story.2:
      say: C2@extra-information incapable=unable | V2@verb-linker(de) de=LINKER calmer=calm-verb+INFINITIVE | O2 l’~=DEFINITE animal=animal , | S il=he | O le=it:le | V suivit=follow+AORIST | M à_contrecœur=reluctantly | P jusqu’au=until+DEFINITE>to restaurant=restaurant .
    story.3:
      say: P dans=in la=DEFINITE cuisine=kitchen , | S un=INDEFINITE torchon=towel:le_torchon roussi=singe+PARTICIPLE , | Pb sur=on la=DEFINITE cuisinière=stove brûlante=hot:brûlant , | V était=be+IMPERFECT | C sur_le_point_de=about-to | Vb prendre_feu=catch-fire .
    story.4:
      say: M sans=without son=his chien=dog héroïque=heroic , | S Tom=tom | V aurait=AUXILIARY+CONDITIONAL | O@word-before-word(tout,perdu) tout=everything | Vb perdu=lose+PAST .
    story.5:
      say: S le=DEFINITE héros=hero-brave , | L cependant=however , | V avait=AUXILIARY+IMPERFECT ignoré=ignore+PAST | O la=DEFINITE cuisinière=stove | L2 et=and | V2 contemplait=gaze+IMPERFECT | O2 le=DEFINITE réfrigérateur=refrigerator | M2 avec_mélancolie=wistfully .
      clauses: 2=main
  questions:
    - Qu’est-ce qui était sur le point de prendre feu ? | Un torchon. | Un rideau. | Un menu.
    - Qu’est-ce qui intéressait vraiment le chien ? | Le réfrigérateur. | La fumée. | Un chat dehors.

economy:
  title: L’art de la concision
  patterns:
    leaving-out-repeats:
      name: Omettre ce qui se répète
      shape: S V O , et S O
      notes: repeat-left-out parallel-halves
      forms: et j’ai un don pour la cuisine → et moi pour la cuisine
    former-and-latter:
      name: Reprendre des éléments dans l’ordre
      shape:
        - le premier C , le second C
        - S et S V respectivement O et O
      notes: former-latter-with(le_premier,le_second) stand-in-word(ce_dernier) respectively-with(respectivement)
      forms: ce dernier → cette dernière
  sentences:
    leaving-out-repeats.1:
      say: S certains=some:certains+people | V trouvent=find | O le=DEFINITE bonheur=happiness | P dans=in la=DEFINITE spontanéité=spontaneity , | L2 [ et=and ] | S2 d’autres=other@repeat-left-out | P2 dans=in une=INDEFINITE routine=routine soigneusement=carefully:soigneusement planifiée=plan-verb:planifier+PARTICIPLE .
      clauses: 2=main
      also:
        - S V O P2 , L2 S2 P
        - certains trouvent le bonheur dans la spontanéité, et d’autres dans une routine planifiée soigneusement.
      not: d’autres > autres / des_autres @form-of-word(autres,d’autres) / d’autre @plural-form
    leaving-out-repeats.2:
      say: S ma=my petite_sœur=younger-sister | V a=have | O un=INDEFINITE don=knack | M pour=for les=DEFINITE sciences=science , | L2 [ et=and ] | S2 moi=i@form-of-word(je,moi) | M2@repeat-left-out pour=for la=DEFINITE cuisine=cooking .
      clauses: 2=main
      not: moi > je / me / mon @form-of-word(je,moi)
    leaving-out-repeats.3:
      say: S le=DEFINITE premier=first critique=critic | V a=AUXILIARY jugé=consider-regard:juger+PAST>call-name | O le=DEFINITE roman=novel | C lyrique=lyrical , | S2 le=DEFINITE deuxième=second@repeat-left-out | C2 sentimental=sentimental , | L3 [ et=and ] | S3 le=DEFINITE troisième=third | C3 ennuyeux=tedious .
      clauses: 2=main 3=main
      also: S V C O , S2 C2 , L3 S3 C3
    leaving-out-repeats.4:
      say: S nous=we | V avons=AUXILIARY alloué=allot+PAST | O deux=two heures=hour | R@verb-takes-preposition(allouer,à) à=to la=DEFINITE présentation=presentation | L2 et=and@repeat-left-out | X2@particle-before-focus(seulement) seulement=only | O2 dix=ten minutes=minute | R2@parallel-halves aux=to+DEFINITE questions=question .
      clauses: 2=main
      also: S V (O R) L2 ((X2 O2) R2)
    leaving-out-repeats.5:
      say: S elle=she | V aurait=AUXILIARY+CONDITIONAL pu=can+PAST | Vb feindre=feign | O la=DEFINITE maladie=illness | L2 pour=so-that | V2 éviter=avoid+INFINITIVE | O2 la=DEFINITE réunion=meeting , | L3 mais=but | S3 [ elle=she ] | V3 a=AUXILIARY choisi=choose+PAST | L4 de=LINKER | X4 ne=NEGATIVE pas=not | V4 le=it:le faire=do+INFINITIVE@stand-in-word(le_faire) .
      clauses: 3=main 4=O3
      also:
        - L2 V2 O2 , S V Vb O , L3 S3 V3 L4 X4 V4
        - S V , L2 V2 O2 , Vb O , L3 S3 V3 L4 X4 V4
      not: pas le faire > pas @word-needed(le_faire) / pas faire le @pronoun-before-verb / pas le fait @verb-form-after(de,INFINITIVE)
    former-and-latter.1:
      say: S j’~=i | V ai=have | O un=INDEFINITE chat=cat et=and un=INDEFINITE chien=dog , | S2 le=DEFINITE premier=former-first@former-latter-with(le_premier,le_second) | C2 paresseux=lazy , | L3 [ et=and ] | S3 le=DEFINITE second=latter:le_second | C3 énergique=energetic .
      clauses: 2=main 3=main
      also: j’ai un chien et un chat, le premier énergique, et le second paresseux.
      not: le second > second @word-needed(le) / la second @article-agrees / le seconde @word-agrees-with(second,chien)
    former-and-latter.2:
      say: S le=DEFINITE bâtiment=building principal=main et=and l’~=DEFINITE annexe=annex | V comptent=have:compter | X respectivement=respectively@respectively-with(respectivement) | O vingt=twenty et=and douze=twelve pièces=room .
      also:
        - S V O X
        - l’annexe et le bâtiment principal comptent respectivement douze et vingt pièces.
        - l’annexe et le bâtiment principal comptent douze et vingt pièces respectivement.
      not: respectivement > respectif / respectives @adverb-with(-ment) / respectifment @form-of-word(respectif,respectivement)
    former-and-latter.3:
      say: L2 si=if | S2 je=i | V2 dois=must | V2b choisir=choose | O2 entre=between la=DEFINITE flatterie=flattery et=and la=DEFINITE critique=criticism franche=candid , | S je=i | V préfère=prefer | O cette=this dernière=latter@stand-in-word(cette_dernière) .
      also:
        - O2 , L2 S2 V2 V2b , S V O
        - si je dois choisir entre la flatterie et la franche critique, je préfère cette dernière.
      not: cette dernière > ce dernier / cette dernier @word-agrees-with(dernière,critique) / dernière @word-needed(cette)
    former-and-latter.4:
      say: S leur=their fils=son et=and leur=their fille=daughter | V étudient=study | X respectivement=respectively@respectively-with(respectivement) | O la=DEFINITE zoologie=zoology et=and l’~=DEFINITE anthropologie=anthropology .
      also:
        - S V O , X
        - leur fille et leur fils étudient respectivement l’anthropologie et la zoologie.
    former-and-latter.5:
      say: S nous=we | V avons=AUXILIARY envisagé=consider+PAST | O [ à_la_fois=both:à_la_fois ] le=DEFINITE bois=wood et=and l’~=DEFINITE acier=steel , | L2 mais=but | X2@particle-before-focus(seul) seul=only:seul | S2 ce=this dernier=latter@stand-in-word(ce_dernier) | V2 était=be+IMPERFECT | C2 suffisamment=sufficiently résistant=durable .
      clauses: 2=main
      also: S V O , L2 S2 X2 V2 C2
    story.1:
      say: S Tom=tom et=and Omar=omar | V participèrent=take-part+AORIST | O au=to+DEFINITE concours=contest de=of soupes=soup , | S2 le=DEFINITE premier=former-first | M2@manner-after-subject avec_assurance=confidently , | S3 le=DEFINITE second=latter:le_second | M3@manner-after-subject par_erreur=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V apporta=bring+AORIST | O une=INDEFINITE impressionnante=formidable collection=collection d’~=of épices=spice rares=rare , | L2 et=and | S2 Omar=omar | O2 un=INDEFINITE seul=sole oignon=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first à=to la=DEFINITE stupéfaction=amazement de=of tous=everyone:tous , | S le=DEFINITE cuisinier=cook-noun et=and le=DEFINITE professeur=teacher | V se=REFLEXIVE classèrent=finish-rank+AORIST | Xb respectivement=respectively | C deuxième=second et=and premier=first .
    story.4:
      say: S Omar=omar | V fut=be+AORIST | C atterré=aghast | V2 de=LINKER découvrir=discover+INFINITIVE | L3 qu’~=that-clause | S3 il=he | V3 avait=AUXILIARY+IMPERFECT porté=carry+PAST | R3 aux=to+DEFINITE juges=judge-contest | O3 la=DEFINITE casserole=pot de_réserve=spare de=of Tom=tom .
      clauses: 3=O2
    story.5:
      say: "V2 battu=lose-game:être_battu+PARTICIPLE | E2 par=by lui-même=self , | S Tom=tom | V se=REFLEXIVE montra=show+AORIST>be | C magnanime=magnanimous : | S3 il=he | V3 garda=keep+AORIST | O3 la=DEFINITE médaille=medal , | L4 et=and | S4 Omar=omar | O4 les=DEFINITE fleurs=flower ."
      clauses: 3=main 4=main
  questions:
    - Pourquoi Omar a-t-il gagné ? | Il a servi la soupe de Tom par erreur. | Il a utilisé des épices rares. | Les juges adoraient les oignons.
    - Qu’est-ce qu’Omar a gardé ? | Les fleurs. | La médaille. | La casserole.

the-last-word:
  title: Le dernier mot
  patterns:
    conceding-then-returning:
      name: Concéder un point, puis revenir au sien
      shape:
        - certes , S V , mais S V
        - S V , mais il n’en reste pas moins que S V
      notes: concede-return-with(certes,mais) fixed-expression(il_n’en_reste_pas_moins_que)
    all-the-more:
      name: Donner une raison qui renforce le propos
      shape: S V d’autant plus C que S V
      notes: all-the-more-with(d’autant_plus…_que) fixed-pair(d’autant_plus,que)
  sentences:
    conceding-then-returning.1:
      say: X certes=admittedly@concede-return-with(certes,mais) , | S la=DEFINITE méthode=method | V est=be | C désuète=outmoded , | L2 mais=but | S2 [ elle=it:elle ] | V2 fonctionne=work-function | T2 toujours=still:toujours | M2 mieux=well+COMPARATIVE | M2b que=than toute=any:tout autre=other .
      clauses: 2=main
      also: (S V X C / S V C , X / S , X , V C) , L2 S2 V2 T2 M2 M2b
      not: mieux > meilleure @word-for-this-sense(mieux,meilleure) / plus bien @form-of-word(bien,mieux) / plus mieux @word-not-needed(plus)
    conceding-then-returning.2:
      say: S il=PLACEHOLDER | V est=be | C vrai=true@concede-return-with(il_est_vrai_que,mais) | L2 que=that-clause | S2 beaucoup=many de=of tâches=task | V2 peuvent=can | V2b être=PASSIVE automatisées=automate , | L3 mais=but | S3 le=DEFINITE jugement=judgment humain=human | V3 reste=remain | C3 primordial=paramount .
      clauses: 2=Sb 3=main
      also: (S2 V2 V2b , S V C / S2 , S V C , V2 V2b) , L3 S3 V3 C3 ~L2
      not: peuvent > puissent / pouvoir @verb-form-after(il_est_vrai_que,INDICATIVE) / peut @verb-agrees
    conceding-then-returning.3:
      say: S c’~=this>he | V est=be | X peut-être=perhaps>may@concede-return-with(peut-être,mais) | C un=INDEFINITE ermite=recluse , | L2 mais=but | S2 il=he | X2 n’~=NEGATIVE | V2 a=AUXILIARY | T2 jamais=never | V2b refusé=refuse+PAST | V2c d’~=LINKER aider=help | O2 un=INDEFINITE voisin=neighbor .
      clauses: 2=main
      also: S V (X C / C , X) , L2 (S2 X2 V2 T2 / T2 S2 X2 V2) V2b V2c O2
    conceding-then-returning.4:
      say: S je=i | R [ te=you ] | V concède=concede@concede-return-with(je_concède_que,mais) | L2 que=that-clause | S2 tu=you | V2 étais=be+IMPERFECT | C2 fatigué=tired , | L3 mais=but | S3 cela=that:cela | X3 n’~=NEGATIVE | V3 excuse=excuse-verb | X3b pas=not | O3 tes=your remarques=remark désobligeantes=disparaging .
      clauses: 2=O 3=main
    conceding-then-returning.5:
      say: X bien_sûr=of-course@concede-return-with(bien_sûr,mais) , | S nous=we | V avions=have+IMPERFECT | O nos=our réticences=qualm , | L2 mais=but | S2 il=PLACEHOLDER>fact | V2 n’~=NEGATIVE en=of:en+it reste=remain@fixed-expression(il_n’en_reste_pas_moins_que) pas=not moins=less | L3 que=that-clause | S3 le=DEFINITE plan=plan | V3 a=AUXILIARY réussi=succeed+PAST .
      clauses: 2=main 3=S2b
      also: S V (X O / O , X) , L2 S2 V2 L3 S3 V3
      not: en reste pas moins > y reste pas moins / en reste pas plus / en reste moins pas @fixed-expression(il_n’en_reste_pas_moins_que)
    all-the-more.1:
      say: S son=her succès=success | V est=be | C d’autant_plus=all-the-more@all-the-more-with(d’autant_plus…_que) remarquable=remarkable | L2 qu’~=that-clause>because | S2 elle=she | X2 n’~=NEGATIVE | V2 avait=have+IMPERFECT | O2 personne=nobody | V2b à=LINKER imiter=emulate .
      not: d’autant_plus > autant_plus / tout_le_plus / d’autant_très @fixed-expression(d’autant_plus)
    all-the-more.2:
      say: S le=DEFINITE silence=silence | V était=be+IMPERFECT | C d’autant_plus=all-the-more@all-the-more-with(d’autant_plus…_que) inquiétant=unnerving | L2 que=that-clause>because | S2 la=DEFINITE maison=house | V2 était=be+IMPERFECT | C2 pleine=full d’~=of enfants=child .
      not: que > dont / de / à_cause @fixed-pair(d’autant_plus,que)
    all-the-more.3:
      say: S j’~=i | V apprécie=value-verb | M d’autant_plus=all-the-more@all-the-more-with(d’autant_plus…_que) | O votre=your+POLITE visite=visit-noun | L2 que=that-clause>because | S2 vous=you+POLITE | V2 êtes=be | C2 très=very occupée=busy .
      also: S V O M L2 S2 V2 C2
    all-the-more.4:
      say: S l’~=DEFINITE erreur=mistake | V est=be | C d’autant_plus=all-the-more@all-the-more-with(d’autant_plus…_que) ironique=ironic | L2 qu’~=that-clause>because | S2 elle=it:elle | V2 apparaît=appear | P2 dans=in un=INDEFINITE livre=book sur=about:sur l’~=DEFINITE exactitude=accuracy .
      not: apparaît > apparaisse / apparaître / apparaissant @verb-form-after(d’autant_plus_que,INDICATIVE)
    all-the-more.5:
      say: S nous=we | V avons=have>need | M d’autant_plus=all-the-more@all-the-more-with(d’autant_plus…_que) | Vb besoin=need | O de=of cette=this bibliothèque=library | L2 qu’~=that-clause>because | S2 il=PLACEHOLDER | X2 n’~=NEGATIVE | V2 y=exist+PART en=of:en+it a=exist | X2b pas=not>none | O2@existing-thing-after-verb d’~=PARTITIVE autre=other | P2 dans=in les=DEFINITE environs=vicinity .
      also:
        - S V Vb O M L2 S2 X2 V2 X2b O2 P2
        - S V Vb M O L2 S2 X2 V2 X2b O2 P2
    story.1:
      say: T dix=ten ans=year:un_an | L2 après=after | V2 être=AUXILIARY+INFINITIVE arrivée=arrive+PAST | P2 dans=in la=DEFINITE ville=town , | S Mia=mia | V invita=invite+AORIST | O tous=all ses=her amis=friend | M à=to dîner=dine>dinner .
    story.2:
      say: X certes=admittedly , | S je=i | O vous=you-plural | V ai=AUXILIARY | T souvent=often | Vb fait=CAUSATIVE+PAST attendre=wait , | L2 mais=but | T2 ce_soir=tonight , | S2 je=i | V2 suis=AUXILIARY arrivée=arrive+PAST | C2 la=DEFINITE première=first .
      clauses: 2=main
    story.3:
      say: S votre=your amitié=friendship | V est=be | C d’autant_plus=all-the-more précieuse=precious | L2 que=that-clause>because | S2 je=i | V2 suis=AUXILIARY arrivée=arrive+PAST>come | P2 ici=here | C2 en=as:en étrangère=stranger:un_étranger+FEMININE .
    story.4:
      say: M par=by un=INDEFINITE accord=agreement tacite=tacit , | S personne=nobody | X ne=NEGATIVE | V mentionna=mention+AORIST | L2 que=that-clause | S2 Léo=leo | V2 avait=AUXILIARY+IMPERFECT avancé=set-clock:avancer+ahead+PAST | M2 d’~=by:de une=one heure=hour | O2 la=DEFINITE montre=watch-noun de=of Mia=mia .
      clauses: 2=O
    story.5:
      say: S vous=you+POLITE | X n’~=NEGATIVE | V êtes=be | Xb peut-être=perhaps>may | Xc pas=not | T toujours=always | C ponctuelle=punctual , | Xd chère=dear Mia=mia , | L2 mais=but | S2 vous=you+POLITE | V2 avez=AUXILIARY | T2 toujours=always | V2b valu_la_peine=worth:valoir_la_peine+PAST | V2c d’~=LINKER être=PASSIVE attendue=wait>wait-noun .
      clauses: 2=main
  questions:
    - Que fêtait Mia ? | Ses dix ans dans la ville. | Son anniversaire. | Son nouveau studio.
    - Pourquoi est-elle arrivée la première ? | Léo avait changé l’heure de sa montre. | Elle avait pris un taxi. | Les autres s’étaient perdus.
