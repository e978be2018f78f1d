imagining:
  title: Imaginer
  patterns:
    unreal-condition:
      name: Imaginer une autre situation
      shape:
        - si S V+ait , S V+rait
        - S V+rait si S V+ait
      notes: verb-form-after(si,IMPERFECT) unreal-result-with(-rait) past-form-for-unreal
      forms:
        - j’ai → si j’avais
        - j’apprends → j’apprendrais
    making-wishes:
      name: Exprimer un souhait
      shape:
        - S aimerait V O
        - S aimerait que S V
      notes: wish-with(j’aimerais) verb-form-after(aimerais_que,SUBJUNCTIVE)
      forms:
        - j’ai → j’aimerais avoir
        - il est → j’aimerais qu’il soit
  sentences:
    unreal-condition.1:
      say: L2 si=if@unreal-condition-with(si) | S2 j’~=i | V2 avais=have+IMPERFECT@past-form-for-unreal | O2 plus=more de=of temps=time , | S j’~=i | V apprendrais=learn+CONDITIONAL@unreal-result-with(-rais) | O une=INDEFINITE autre=other langue=language .
      also: S V O L2 S2 V2 O2
      not: avais > aurais / aie / aurai @verb-form-after(si,IMPERFECT)
    unreal-condition.2:
      say: O que=what | V ferais=do+CONDITIONAL@unreal-result-with(-rais) - | S tu=you | L2 si=if@unreal-condition-with(si) | S2 tu=you | V2 étais=be+IMPERFECT | C2 millionnaire=millionaire ?
      also: L2 S2 V2 C2 , O V - S
      not: étais > serais / sois / seras @verb-form-after(si,IMPERFECT)
    unreal-condition.3:
      say: L2 si=if@unreal-condition-with(si) | S2 nos=our salaires=salary | V2 étaient=be+IMPERFECT | C2 plus=more élevés=high , | S nous=we | V achèterions=buy+CONDITIONAL@unreal-result-with(-rions) | O un=INDEFINITE appartement=apartment plus=more grand=big .
      also:
        - S V O L2 S2 V2 C2
        - si nos salaires étaient plus élevés, nous achèterions un plus grand appartement.
        - nous achèterions un plus grand appartement si nos salaires étaient plus élevés.
      not: achèterions > achèterons / achetons @form-needed(CONDITIONAL) / achèteraient @verb-agrees
    unreal-condition.4:
      say: S les=DEFINITE cyclistes=cyclist | V se=REFLEXIVE sentiraient=feel+CONDITIONAL@unreal-result-with(-raient) | C plus=more en_sécurité=safe:en_sécurité | L2 si=if@unreal-condition-with(si) | S2 ce=this tunnel=tunnel | V2 avait=have+IMPERFECT | O2 un=INDEFINITE meilleur=good+COMPARATIVE éclairage=lighting .
      also:
        - L2 S2 V2 O2 , S V C
        - S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 si=if@unreal-condition-with(si) | S2 les=DEFINITE abeilles=bee | V2 disparaissaient=disappear+IMPERFECT@past-form-for-unreal , | S beaucoup=many d’~=of espèces=species de=of plantes=plant | X ne=NEGATIVE | V survivraient=survive+CONDITIONAL | Xb pas=not .
      also:
        - S X V Xb L2 S2 V2
        - S , L2 S2 V2 , X V Xb
    making-wishes.1:
      say: S j’~=i | V aimerais=like+CONDITIONAL>wish@wish-with(j’aimerais) | Vb avoir=have+INFINITIVE | O plus=more d’~=of énergie=energy | T le=DEFINITE matin=morning .
      also:
        - T , S V Vb O / S V , T , Vb O
        - S V Vb T O
      not: avoir > avais / aie @verb-form-after(aimerais,INFINITIVE) / d’~ avoir @word-not-needed(d’)
    making-wishes.2:
      say: S j’~=i | V aimerais=like+CONDITIONAL>wish@wish-with(j’aimerais_que) | L2 que=that-clause | S2 ma=my colocataire=roommate | X2 ne=NEGATIVE | V2 ronfle=snore+SUBJUNCTIVE | X2b pas=not | M2 si=so-degree:si fort=loudly .
      clauses: 2=O
      not: ronfle > ronflait / ronflerait / ronfler @verb-form-after(aimerais_que,SUBJUNCTIVE)
    making-wishes.3:
      say: S Sara=sara | V aimerait=like+CONDITIONAL>wish@wish-with(aimerait_que) | L2 que=that-clause | S2 son=her emploi_du_temps=schedule | P2 à=at l’~=DEFINITE hôpital=hospital | V2 soit=be+SUBJUNCTIVE | C2 plus=more souple=flexible .
      clauses: 2=O
      also: S V L2 S2 V2 C2 P2 / P2 , S V L2 S2 V2 C2
      not: soit > est / était / serait @verb-form-after(aimerait_que,SUBJUNCTIVE)
    making-wishes.4:
      say: S nous=we | V aimerions=like+CONDITIONAL>wish@wish-with(aimerions_que) | L2 que=that-clause | S2 tu=you | V2 puisses=can+SUBJUNCTIVE | V2b voir=see | O2 cet=this arc-en-ciel=rainbow | M2 avec=with nous=we .
      clauses: 2=O
      also: S V L2 S2 V2 V2b M2 O2
      not: puisses > peux / pouvais / pourrais @verb-form-after(aimerions_que,SUBJUNCTIVE)
    making-wishes.5:
      say: V aimeriez=like+CONDITIONAL>wish@wish-with(aimeriez) - | S vous=you+POLITE | T parfois=sometimes>ever | Vb vivre=live+INFINITIVE | P dans=in une=INDEFINITE banlieue=suburb calme=quiet ?
      also:
        - S V T Vb P / T , (V - S / S V) Vb P / (V - S / S V) Vb P , T
        - (V - S / S V) Vb T P
    story.1:
      say: C@extra-information fatigué=tired et=and morose=gloomy , | S Tom=tom | V épluche=peel | O des=INDEFINITE pommes_de_terre=potato | P dans=in sa=his cuisine=kitchen surchauffée=hot:surchauffé .
    story.2:
      say: S j’~=i | V aimerais=like+CONDITIONAL>wish | Vb avoir=have | O un=INDEFINITE yacht=yacht | M au_lieu_d’~=instead-of un=INDEFINITE restaurant=restaurant .
    story.3:
      say: L2 si=if | S2 tu=you | V2 avais=have+IMPERFECT | O2 un=INDEFINITE yacht=yacht , | O que=what | V@verb-before-subject-after(que) ferais=do+CONDITIONAL - | S tu=you | T toute=all la=DEFINITE journée=day:la_journée ?
    story.4:
      say: S je=i | V naviguerais=sail+CONDITIONAL | P jusqu’à=until>to une=INDEFINITE île=island | L2 et=and | S2 je=i | V2 cuisinerais=cook+CONDITIONAL | O2 un=INDEFINITE ragoût=stew de=of poisson=fish | R2 pour=for les=DEFINITE villageois=villager .
      clauses: 2=main
    story.5:
      say: X félicitations=congratulations , | S tu=you | V viens=come>just | Vb d’~=LINKER ouvrir=open | O un=INDEFINITE autre=other restaurant=restaurant !
  questions:
    - Que fait Tom pendant qu’il rêve ? | Il épluche des pommes de terre. | Il fait la vaisselle. | Il fait du pain.
    - Que ferait Tom sur l’île ? | Il cuisinerait pour les gens. | Il dormirait sur la plage. | Il construirait une maison.

regrets:
  title: Les regrets
  patterns:
    unreal-past:
      name: Imaginer un autre passé
      shape: si S avait V , S aurait V
      notes: unreal-past-with(si_j’avais…) verb-form-after(si,PAST_PERFECT) unreal-result-with(aurait)
      forms:
        - j’ai choisi → si j’avais choisi, j’aurais choisi
        - je suis parti → si j’étais parti, je serais parti
    past-mistakes:
      name: Dire ce qu’il aurait fallu faire
      shape:
        - S aurait dû V
        - S n’aurait pas dû V
      notes: should-have-with(aurait_dû) verb-form-after(dû,INFINITIVE)
      forms: je devrais lire → j’aurais dû lire
  sentences:
    unreal-past.1:
      say: L2 si=if | S2 j’~=i | V2 étais=AUXILIARY+IMPERFECT@unreal-past-with(si_j’étais_partie) partie=leave+PAST | T2 plus=more tôt=early , | S j’~=i | V aurais=AUXILIARY+CONDITIONAL@unreal-result-with(aurais) eu=have+PAST>catch-transport | O le=DEFINITE train=train .
      also: S V O L2 S2 V2 T2
      not: j’~ étais > je serais / je sois @verb-form-after(si,PAST_PERFECT) / j’~ avais @auxiliary-choice(partir,être)
    unreal-past.2:
      say: L2 si=if | S2 tu=you | V2 avais=AUXILIARY+IMPERFECT@unreal-past-with(si_tu_avais_suivi) suivi=follow+PAST | O2 la=DEFINITE recette=recipe , | S les=DEFINITE crêpes=pancake | X n’~=NEGATIVE | V auraient=AUXILIARY+CONDITIONAL | Xb pas=not | Vb brûlé=burn-intransitive+PAST .
      also:
        - S X V Xb Vb L2 S2 V2 O2
        - S , L2 S2 V2 O2 , X V Xb Vb
      not: avais > aurais / aies @verb-form-after(si,PAST_PERFECT) / étais @auxiliary-choice(suivre,avoir)
    unreal-past.3:
      say: S nous=we | V serions=AUXILIARY+CONDITIONAL@unreal-result-with(serions) arrivés=arrive+PAST | T@time-after-verb plus=more tôt=early>soon | L2 si=if | S2 nous=we | V2 avions=AUXILIARY+IMPERFECT@unreal-past-with(si_nous_avions_choisi) choisi=choose+PAST | O2 un=INDEFINITE autre=other itinéraire=route .
      also: L2 S2 V2 O2 , S V T
      not: serions > aurions @auxiliary-choice(arriver,être) / serons / soyons @form-needed(CONDITIONAL)
    unreal-past.4:
      say: L2 si=if | S2 l’~=DEFINITE hélicoptère=helicopter | X2 n’~=NEGATIVE | V2 était=AUXILIARY+IMPERFECT@verb-form-after(si,PAST_PERFECT) | X2b pas=not | V2b venu=come+PAST , | S les=DEFINITE marins=sailor | V se=REFLEXIVE seraient=AUXILIARY+CONDITIONAL@unreal-result-with(seraient) noyés=drown+PAST .
      also:
        - S V L2 S2 X2 V2 X2b V2b
        - S , L2 S2 X2 V2 X2b V2b , V
    unreal-past.5:
      say: V aurait=AUXILIARY+CONDITIONAL@unreal-result-with(aurait) - | S elle=she | Vb démissionné=resign+PAST | L2 si=if | S2 son=her employeur=employer | O2 l’~=she | V2 avait=AUXILIARY+IMPERFECT@verb-form-after(si,PAST_PERFECT) | M2 mieux=well+COMPARATIVE>more | V2b payée=pay+PAST ?
      also: (V - S / S V) Vb L2 S2 O2 V2 (M2 V2b) / L2 S2 O2 V2 (M2 V2b) , (V - S / S V) Vb
    past-mistakes.1:
      say: S j’~=i | V aurais=AUXILIARY+CONDITIONAL dû=should+PAST@should-have-with(aurais_dû) | Vb lire=read+INFINITIVE | O le=DEFINITE contrat=contract | M plus=more attentivement=carefully:attentivement .
      also: S V Vb M O
      not: aurais dû lire > aurais dû lu @verb-form-after(dû,INFINITIVE) / serais dû lire @auxiliary-choice(devoir,avoir) / aurais devoir lire @should-have-with(aurais_dû)
    past-mistakes.2:
      say: S vous=you+POLITE | V auriez=AUXILIARY+CONDITIONAL dû=should+PAST@should-have-with(auriez_dû) | Vb consulter=consult+INFINITIVE | O un=INDEFINITE médecin=doctor | L2 avant=before de=LINKER | V2 prendre=take-medicine+INFINITIVE | O2 ce=this médicament=medication .
      also: L2 V2 O2 , S V Vb O / S V , L2 V2 O2 , Vb O
      not: dû consulter > dû consulté @verb-form-after(dû,INFINITIVE) / dû de consulter @word-not-needed(de) / devez consulter @should-have-with(auriez_dû)
    past-mistakes.3:
      say: S nous=we | X n’~=NEGATIVE | V aurions=AUXILIARY+CONDITIONAL | Xb pas=not | Vb dû=should+PAST@should-have-with(aurions_dû) | Vc dépenser=spend+INFINITIVE | O toutes=all nos=our économies=savings | M en=in:en>on meubles=furniture .
      also: S X V Xb Vb Vc M O
      not: pas dû dépenser > dû dépenser pas @negation-after-verb / pas dû dépensé @verb-form-after(dû,INFINITIVE) / pas devoir dépenser @should-have-with(aurions_dû)
    past-mistakes.4:
      say: S le=DEFINITE fabricant=manufacturer | V aurait=AUXILIARY+CONDITIONAL dû=should+PAST@should-have-with(aurait_dû) | Vb avertir=warn+INFINITIVE | O les=DEFINITE clients=customer | M au_sujet=about des=of+DEFINITE câbles=cable défectueux=faulty .
    past-mistakes.5:
      say: V aurais=AUXILIARY+CONDITIONAL - | S je=i | Vb dû=should+PAST@should-have-with(aurais_dû) | Vc réagir=respond+INFINITIVE | M plus=more calmement=calmly | O à=to ses=her critiques=criticism ?
      also: V - S Vb Vc O M
    story.1:
      say: S monsieur_Silva=mr-silva | V revient=return | P d’~=from un=INDEFINITE long=long voyage=trip | L2 et=and | V2 trouve=find | O2 son=his jardin=garden | C2 plein=full de=of mauvaises_herbes=weed .
      clauses: 2=main
    story.2:
      say: S je=i | V suis=be | C désolé=sorry , | S2 je=i | X2 n’~=NEGATIVE | V2 aurais=AUXILIARY+CONDITIONAL | X2b pas=not | V2b dû=should+PAST | V2c négliger=neglect | O2 votre=your+POLITE jardin=garden .
      clauses: 2=main
    story.3:
      say: T puis=then:puis | S ils=they | V découvrent=discover | O une=INDEFINITE énorme=enormous citrouille=pumpkin | P derrière=behind la=DEFINITE haie=hedge .
    story.4:
      say: L2 si=if | S2 j’~=i | V2 avais=AUXILIARY+IMPERFECT été=be+PAST | P2 là=there>here , | S j’~=i | V aurais=AUXILIARY+CONDITIONAL arraché=remove:arracher+PAST | O cette=this plante=plant | M avec=with les=DEFINITE mauvaises_herbes=weed .
    story.5:
      say: S la=DEFINITE citrouille=pumpkin | V gagne=win | O un=INDEFINITE prix=prize | L2 et=and , | T2 désormais=now:désormais , | S2 Omar=omar | O2 se=self:se | V2 dit=say>call-name | M2 fièrement=proudly | C2 jardinier=gardener .
      clauses: 2=main
  questions:
    - Où pousse la citrouille ? | Derrière la haie. | À côté du portail. | Sous un banc.
    - Pourquoi le pied de citrouille a-t-il survécu ? | Omar a négligé le jardin. | Omar l’a arrosé tous les jours. | Monsieur Silva l’a couvert.

getting-things-done:
  title: Faire faire
  patterns:
    having-things-done:
      name: Faire faire quelque chose
      shape: S fait V O
      notes: have-done-with(faire) verb-form-after(faire,INFINITIVE) verbs-together
      forms: j’ai réparé → j’ai fait réparer
    making-and-letting:
      name: Faire agir ou laisser agir quelqu’un
      shape:
        - S me fait V
        - S laisse O V
      notes: causative-with(faire) permission-with(laisser) verb-form-after(laisser,INFINITIVE)
  sentences:
    having-things-done.1:
      say: S j’~=i | V ai=AUXILIARY fait=CAUSATIVE+PAST@have-done-with(faire) | Vb réparer=repair+INFINITIVE | O mon=my ordinateur_portable=laptop | P dans=in un=INDEFINITE magasin=store près=near du=of+DEFINITE marché=market .
      also: P , S V Vb O
      not: réparer mon ordinateur_portable > mon ordinateur_portable réparer @verbs-together / réparé mon ordinateur_portable @verb-form-after(faire,INFINITIVE) / de réparer mon ordinateur_portable @word-not-needed(de)
    having-things-done.2:
      say: S nous=we | V faisons=CAUSATIVE@have-done-with(faire) | Vb peindre=paint+INFINITIVE | O le=DEFINITE plafond=ceiling de=of la=DEFINITE cuisine=kitchen | T la=DEFINITE semaine=week prochaine=next .
      also: T , S V Vb O / S V Vb T O
      not: peindre > peint / peignons @verb-form-after(faire,INFINITIVE) / à peindre @word-not-needed(à)
    having-things-done.3:
      say: P où=where | V puis=can@form-of-word(peux,puis) - | S je=i | Vb faire=CAUSATIVE@have-done-with(faire) traduire=translate+INFINITIVE | O mon=my diplôme=diploma | M en=into:en anglais=english ?
      also: P V - S Vb M O
    having-things-done.4:
      say: S vous=you+POLITE | V devriez=should | Vb faire=CAUSATIVE@have-done-with(faire) nettoyer=clean-verb+INFINITIVE | O votre=your cheminée=chimney | T avant=before l’~=DEFINITE hiver=winter .
      also:
        - T , S V Vb O / S V , T , Vb O
        - S V Vb T O
      not: faire nettoyer > faire nettoyée @verb-form-after(faire,INFINITIVE) / nettoyer faire @word-before-word(faire,nettoyer) / avoir nettoyer @have-done-with(faire)
    having-things-done.5:
      say: S madame_Novak=ms-novak | V a=AUXILIARY fait=CAUSATIVE+PAST@have-done-with(faire) | Vb imprimer=print+INFINITIVE | O de=INDEFINITE nouvelles=new brochures=brochure | M pour=for la=DEFINITE conférence=conference .
      also:
        - M , S V Vb O / S V Vb M O
        - S , M , V Vb O
    making-and-letting.1:
      say: S le=DEFINITE client=client | R nous=we | V a=AUXILIARY fait=CAUSATIVE+PAST@causative-with(faire) | Vb modifier=change+INFINITIVE | O le=DEFINITE design=design | T@duration-after-verb trois=three fois=time-occasion .
      also:
        - S R V Vb T O / T , S R V Vb O
        - S R V T Vb O
        - le client nous a trois fois fait modifier le design.
      not: nous a fait modifier > a fait nous modifier @pronoun-before-verb / nous a fait modifié @verb-form-after(faire,INFINITIVE) / nous a fait de modifier @word-not-needed(de)
    making-and-letting.2:
      say: S ma=my propriétaire=landlady | O me=i | V laisse=let@permission-with(laisser) | Vb ranger=keep-store+INFINITIVE | Ob mon=my vélo=bicycle | P dans=in la=DEFINITE cave=cellar .
      also:
        - S O V Vb P Ob
        - ma propriétaire me laisse ranger mon vélo à la cave.
        - ma propriétaire me laisse ranger à la cave mon vélo.
      not: ranger > de ranger @word-not-needed(de) / à ranger @word-not-needed(à) / range @verb-form-after(laisser,INFINITIVE)
    making-and-letting.3:
      say: S cette=this mélodie=melody | O me=i | V fait=CAUSATIVE@causative-with(faire) | T toujours=always | Vb penser=think+INFINITIVE | Ob à=about:à ma=my femme=wife .
      also: S O V Vb T Ob
      not: penser à > pense à @verb-form-after(faire,INFINITIVE) / à penser à @word-not-needed(à) / penser de @verb-takes-preposition(penser,à)
    making-and-letting.4:
      say: X s’il_te_plaît=please+FAMILIAR , | Xb ne=NEGATIVE | V laisse=let+IMPERATIVE@permission-with(laisser) | Xc pas=not | O ton=your chien=dog | Vb mâchouiller=chew+INFINITIVE | Ob le=DEFINITE tapis=rug .
      also: Xb V Xc O Vb Ob , X
    making-and-letting.5:
      say: T hier=yesterday , | S Sara=sara et=and Omar=omar | V ont=AUXILIARY laissé=let+PAST@permission-with(laisser) | O leur=their fille=daughter | Vb décorer=decorate+INFINITIVE | Ob le=DEFINITE gâteau=cake .
      also:
        - S V O Vb Ob T / S V T O Vb Ob
        - hier, Omar et Sara ont laissé leur fille décorer le gâteau.
        - Omar et Sara ont laissé leur fille décorer le gâteau hier.
        - Omar et Sara ont laissé hier leur fille décorer le gâteau.
    story.1:
      say: S Omar=omar | V fait=CAUSATIVE | Vb nettoyer=clean-verb | O son=his seul=only-adj costume=suit | M pour=for le=DEFINITE concert=concert de=of l’~=DEFINITE école=school .
    story.2:
      say: L2 avant=before de=LINKER | V2 partir=leave+INFINITIVE , | S il=he | V laisse=let | O sa=his fille=daughter | Vb manger=eat | Ob des=INDEFINITE cerises=cherry | P sur=on ses=his genoux=lap .
    story.3:
      say: S une=INDEFINITE tache=stain rouge=red | V apparaît=appear | P sur=on sa=his veste=jacket , | L2 et=and | S2 Sara=sara | O2 le=he | V2 fait=CAUSATIVE | V2b tenir=hold>stand | C2 tranquille=still-motionless:tranquille .
      clauses: 2=main
    story.4:
      say: S elle=she | V épingle=pin-verb | M calmement=calmly | O une=INDEFINITE tulipe=tulip | P sur=on>over la=DEFINITE tache=stain .
    story.5:
      say: P au=at+DEFINITE concert=concert , | S ses=his collègues=colleague | V disent=say | L2 qu’~=that-clause | S2 il=he | X2 n’~=NEGATIVE | V2 a=AUXILIARY | T2 jamais=never | V2b été=be+PAST>look-seem | C2 aussi=so-degree:aussi élégant=elegant .
      clauses: 2=O
  questions:
    - Qu’est-ce qui a fait la tache ? | Des cerises. | De la soupe à la tomate. | De la peinture rouge.
    - Comment Sara règle-t-elle le problème ? | Elle cache la tache. | Elle lave la veste. | Elle emprunte un costume.

cause-and-effect:
  title: Causes et conséquences
  patterns:
    degree-and-result:
      name: Exprimer l’intensité et sa conséquence
      shape:
        - S V si C que S V
        - S V tellement de O que S V
      notes: degree-result-with(si…_que) degree-result-with(tellement_de…_que)
      forms:
        - épais → si épais, tellement épais
        - des candidats → tellement de candidats
    growing-together:
      name: Deux choses qui évoluent ensemble
      shape:
        - plus S V , plus S V
        - moins S V , moins S V
      notes: the-more-with(plus,plus) comparison-first
      forms: le prêt est important → plus le prêt est important
  sentences:
    degree-and-result.1:
      say: S la=DEFINITE soupe=soup | V était=be+IMPERFECT | C tellement=so-degree@degree-result-with(tellement…_que) salée=salty | L2 que=that-clause | S2 personne=nobody | X2 n’~=NEGATIVE | V2 a=AUXILIARY pu=can+PAST | O2 la=it:la | V2b manger=eat .
      not: tellement salée que > très salée que / trop salée que @degree-result-with(tellement…_que) / tellement de salée que @word-not-needed(de)
    degree-and-result.2:
      say: S le=DEFINITE brouillard=fog | V était=be+IMPERFECT | C si=so-degree:si@degree-result-with(si…_que) épais=dense | L2 que=that-clause | S2 nous=we | X2 ne=NEGATIVE | V2 voyions=see+IMPERFECT | X2b pas=not | O2 le=DEFINITE pont=bridge .
      not: si épais que > tant épais que @word-for-this-sense(si,tant) / épais si que @word-before-word(si,épais) / si épais comme @fixed-pair(si,que)
    degree-and-result.3:
      say: S elle=she | V a=AUXILIARY parlé=speak+PAST | M avec=with tant=so-degree:tant@degree-result-with(tant_de…_que) d’~=of assurance=confidence:une_assurance>confidently | L2 que=that-clause | S2 les=DEFINITE investisseurs=investor | V2 ont=AUXILIARY cru=believe+PAST | O2 chaque=every mot=word .
    degree-and-result.4:
      say: S la=DEFINITE journée=day:la_journée | V a=AUXILIARY été=be+PAST | C si=so-degree:si@degree-result-with(si…_que) épuisante=exhausting | L2 que=that-clause | S2 je=i | V2 me=REFLEXIVE suis=AUXILIARY endormie=fall-asleep+PAST | T2 pendant=during le=DEFINITE dîner=dinner .
      also: S V C L2 , T2 , S2 V2
    degree-and-result.5:
      say: S il=PLACEHOLDER | V y=exist+PART avait=exist+IMPERFECT | O@existing-thing-after-verb tellement=so-degree+many@degree-result-with(tellement_de…_que) de=of candidats=candidate | L2 que=that-clause | S2 les=DEFINITE entretiens=job-interview | V2 ont=AUXILIARY duré=last-verb+PAST | T2@duration-after-verb toute=all la=DEFINITE semaine=week .
      not: tellement de > tellement @word-needed(de) / tellement beaucoup de @word-not-needed(beaucoup) / si de @word-for-this-sense(tellement,si)
    growing-together.1:
      say: M@comparison-first plus=more@the-more-with(plus,plus) | S je=i | V m’~=REFLEXIVE entraîne=practice-verb , | M2@comparison-first plus=more | S2 je=i | V2 parle=speak | M2b avec_assurance=confidently .
      clauses: 2=main
      not: plus je m’~ > le plus je m’~ @word-not-needed(le) / plus que je m’~ @word-not-needed(que) / je plus m’~ @comparison-first
    growing-together.2:
      say: M@comparison-first plus=more@the-more-with(plus,plus) | S le=DEFINITE prêt=loan | V est=be | C important=big:important , | M2@comparison-first plus=more | S2 les=DEFINITE mensualités=payment:la_mensualité>monthly+payment | V2 sont=be | C2 élevées=high .
      clauses: 2=main
      also: M (S V C / C V S) , M2 (S2 V2 C2 / C2 V2 S2)
      not: plus le prêt est important > le plus important le prêt est @the-more-with(plus,plus) / le prêt est plus important @comparison-first / plus que le prêt est important @word-not-needed(que)
    growing-together.3:
      say: M@comparison-first plus=more@the-more-with(plus,plus) | S vous=you+POLITE | V vous=REFLEXIVE frotterez=rub+FUTURE | O les=DEFINITE>your yeux=eye , | M2@comparison-first plus=more | S2 ils=they | O2 [ vous=you ] | V2 démangeront=itch+FUTURE .
      clauses: 2=main
    growing-together.4:
      say: M@comparison-first moins=less@the-more-with(moins,moins) | S nous=we | V utilisons=use | O de=of plastique=plastic , | M2@comparison-first moins=less | S2 nous=we | V2 nuisons=harm-verb | O2 à=to@verb-takes-preposition(nuire,à) l’~=DEFINITE environnement=environment .
      clauses: 2=main
      not: moins nous nuisons > le moins nous nuisons @word-not-needed(le) / nous moins nuisons @comparison-first / moins que nous nuisons @word-not-needed(que)
    growing-together.5:
      say: M@comparison-first plus=more>long-time+more@the-more-with(plus,plus) | S la=DEFINITE sécheresse=drought | V durait=last-verb+IMPERFECT , | M2@comparison-first plus=more | S2 le=DEFINITE blé=wheat | V2 devenait=become+IMPERFECT | C2 cher=expensive .
      clauses: 2=main
      also: M (S V) , M2 (S2 V2 C2 / C2 V2 S2)
    story.1:
      say: S le=DEFINITE chat=cat de=of monsieur_Silva=mr-silva | V grimpe=climb | M si=so-degree:si haut=high-adv | P dans=in un=INDEFINITE pin=pine-tree | L2 que=that-clause | S2 personne=nobody | X2 ne=NEGATIVE | V2 peut=can | O2 l’~=it:le | V2b atteindre=reach .
    story.2:
      say: M@comparison-first plus=more | S les=DEFINITE voisins=neighbor | V crient=shout | Mb fort=loudly , | M2@comparison-first plus=more | S2 il=it:il | V2 rampe=crawl | P2 loin=far | P2b sur=on>along la=DEFINITE branche=branch .
      clauses: 2=main
    story.3:
      say: S Léo=leo | V grimpe=climb | P à=to l’~=DEFINITE arbre=tree , | L2 mais=but | S2 il=he | V2 a=have>become | O2 tellement=so-degree peur=fear>scared | L3 qu’~=that-clause | S3 il=he | X3 ne=NEGATIVE | V3 peut=can | X3b plus=not:ne…_plus | V3b bouger=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S le=DEFINITE chat=cat | V bâille=yawn , | O2 l’~=he | V2@shared-subject enjambe=step-verb:enjamber+over | L3 et=and | V3 descend=descend | M3 pour=for le=DEFINITE dîner=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S monsieur_Silva=mr-silva | V apporte=bring | O une=INDEFINITE échelle=ladder | L2 et=and | V2 promet=promise | V2b de=LINKER ne=NEGATIVE rien=nothing dire=tell | R2 aux=to+DEFINITE journalistes=journalist .
      clauses: 2=main
  questions:
    - Pourquoi Léo ne bouge-t-il plus ? | Il a peur. | Il est blessé. | Son manteau est accroché.
    - Qui a besoin de l’échelle, finalement ? | Léo. | Le chat. | L’enfant d’un voisin.

in-what-order:
  title: Dans quel ordre
  patterns:
    earlier-past:
      name: Dire ce qui s’était passé avant
      shape: quand S a V , S avait déjà V
      notes: earlier-past-with(avait) auxiliary-forms-tense(avait,PAST_PERFECT)
      forms:
        - elle a fermé → elle avait fermé
        - il est arrivé → il était arrivé
    time-limits:
      name: Dire quand une chose commence ou finit
      shape:
        - S V dès que S V
        - S V jusqu’à ce que S V
        - S ne V pas tant que S ne V pas
      notes: as-soon-as-with(dès_que) until-with(jusqu’à_ce_que) verb-form-after(jusqu’à_ce_que,SUBJUNCTIVE)
      forms: il devient → jusqu’à ce qu’il devienne
  sentences:
    earlier-past.1:
      say: L2 quand=when-link | S2 je=i | V2 suis=AUXILIARY arrivé=reach:arriver+PAST | P2 à=at l’~=DEFINITE ambassade=embassy , | S elle=it:elle | V avait=AUXILIARY+IMPERFECT@earlier-past-with(avait_fermé) | T déjà=already | Vb fermé=close+PAST .
      also:
        - S V T Vb L2 S2 V2 P2
        - quand je suis arrivé, l’ambassade avait déjà fermé.
        - l’ambassade avait déjà fermé quand je suis arrivé.
      not: avait > a / aura @form-needed(PAST_PERFECT) / avais @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V s’~=REFLEXIVE est=AUXILIARY rendu_compte=realize+PAST | L2 qu’~=that-clause | S2 elle=she | V2 avait=AUXILIARY+IMPERFECT@earlier-past-with(avait_compris) mal_compris=misunderstand+PAST | O2 la=DEFINITE question=question du=of+DEFINITE client=client .
      clauses: 2=O
      not: avait > était @auxiliary-choice(comprendre,avoir) / ait @form-needed(PAST_PERFECT) / avaient @verb-agrees
    earlier-past.3:
      say: L2 quand=when-link | S2 le=DEFINITE plombier=plumber | V2 est=AUXILIARY arrivé=arrive+PAST , | S nous=we | V avions=AUXILIARY+IMPERFECT@earlier-past-with(avions_réparé) | T déjà=already | Vb réparé=fix+PAST | O la=DEFINITE fuite=leak-noun .
      also: S V T Vb O L2 (S2 V2) / L2 V2 S2 , S V T Vb O
      not: avions déjà réparé > étions déjà réparé @auxiliary-choice(réparer,avoir) / aurons déjà réparé @tense-matches-time / avions déjà réparer @verb-form-after(avions,PARTICIPLE)
    earlier-past.4:
      say: V avais=AUXILIARY+IMPERFECT@earlier-past-with(avais_utilisé) - | S tu=you | T déjà=ever | Vb utilisé=use+PAST | O un=INDEFINITE microscope=microscope | L2 avant=before de=LINKER | V2 commencer=start+INFINITIVE | V2b [ à=LINKER étudier=study ] | O2 la=DEFINITE biologie=biology ?
      also: S V T Vb O L2 V2 V2b O2 / L2 V2 V2b O2 , (V - S / S V) T Vb O
    earlier-past.5:
      say: S les=DEFINITE passagers=passenger | V étaient=be+IMPERFECT | C furieux=furious | L2 parce_que=because | S2 leurs=their affaires=belongings | V2 avaient=AUXILIARY+IMPERFECT@earlier-past-with(avaient_disparu) disparu=vanish+PAST .
      also:
        - L2 S2 V2 , S V C
        - S , L2 S2 V2 , V C
    time-limits.1:
      say: S je=i | O t’~=you | V appellerai=call+FUTURE | L2 dès_que=as-soon-as@as-soon-as-with(dès_que) | S2 le=DEFINITE séminaire=seminar | V2 sera=be+FUTURE@tense-matches-time terminé=finish>end-verb .
      also: L2 S2 V2 , S O V
      not: sera > soit @verb-form-after(dès_que,INDICATIVE) / était / serait @tense-matches-time
    time-limits.2:
      say: V remue=stir+IMPERATIVE | M doucement=gently | O le=DEFINITE mélange=mixture | L2 jusqu’à_ce_qu’~=until:jusqu’à_ce_que@until-with(jusqu’à_ce_que) | S2 il=it:il | V2 devienne=become+SUBJUNCTIVE | C2 lisse=smooth .
      also: V O M L2 S2 V2 C2 / M , V O L2 S2 V2 C2
      not: devienne > devient / deviendra / devenir @verb-form-after(jusqu’à_ce_que,SUBJUNCTIVE)
    time-limits.3:
      say: L2 dès_que=as-soon-as@as-soon-as-with(dès_que) | S2 la=DEFINITE cheffe_d’orchestre=conductor+FEMININE | V2 est=AUXILIARY apparue=appear+PAST , | S le=DEFINITE public=audience | V a=AUXILIARY commencé=begin+PAST | Vb à=LINKER applaudir=clap .
      also:
        - S V Vb L2 S2 V2
        - S , L2 S2 V2 , V Vb
    time-limits.4:
      say: S nous=we | X ne=NEGATIVE | V pouvons=can | Xb pas=not | Vb commencer=start | O le=DEFINITE projet=project | L2 tant_que=as-long-as:tant_que>until@as-long-as-with(tant_que) | S2 nous=we | X2 n’~=NEGATIVE | V2 avons=AUXILIARY | X2b pas=not | V2b reçu=receive+PAST | O2 le=DEFINITE paiement=payment .
      also: L2 S2 X2 V2 X2b V2b O2 , S X (V Xb / V) Vb O / S X V Vb O L2 S2 X2 V2 X2b V2b O2 ~Xb
    time-limits.5:
      say: S les=DEFINITE piétons=pedestrian | V ont=AUXILIARY | Vb attendu=wait+PAST | M patiemment=patiently | L2 [ jusqu’à_ce=until@until-with(jusqu’à_ce_que) ] que=that-clause | S2 le=DEFINITE feu=traffic-light:le_feu | V2 passe=pass+SUBJUNCTIVE>become | C2 au=to+DEFINITE vert=green .
      also:
        - (S V M / M , S V) Vb L2 S2 V2 C2
        - S , M , V Vb L2 S2 V2 C2
      not: passe > passait / a passé / passer @verb-form-after(jusqu’à_ce_que,SUBJUNCTIVE)
    story.1:
      say: S Nina=nina | V a=AUXILIARY travaillé=work+PAST | O sur=on son=her mémoire=thesis | L2 jusqu’à_ce_que=until:jusqu’à_ce_que | S2 son=her ordinateur_portable=laptop | V2 tombe=fall>break-down | M2 soudain=suddenly | V2b en_panne=break-down , | T2 à=at l’~=DEFINITE aube=dawn .
    story.2:
      say: S elle=she | X n’~=NEGATIVE | V avait=AUXILIARY+IMPERFECT | T jamais=never | Vb fait=make+PAST | O de=PARTITIVE sauvegarde=backup , | L2 alors=so:alors | S2 elle=she | V2 a=AUXILIARY appelé=call+PAST | O2 Tom=tom , | M2 en=in:en larmes=tear .
      clauses: 2=main
    story.3:
      say: L2 dès_qu’~=as-soon-as | S2 il=he | V2 a=AUXILIARY appris=learn+PAST>hear | O2 la=DEFINITE nouvelle=news , | S il=he | R lui=she+DATIVE | V a=AUXILIARY apporté=bring+PAST | O un=INDEFINITE exemplaire=copy imprimé=print+PARTICIPLE .
    story.4:
      say: S elle=she | V avait=AUXILIARY+IMPERFECT oublié=forget+PAST | L2 qu’~=that-clause | S2 elle=she | R2 lui=he+DATIVE | V2 avait=AUXILIARY+IMPERFECT envoyé=send+PAST | O2 un=INDEFINITE brouillon=draft | T2 le=DEFINITE dimanche=sunday .
      clauses: 2=O
    story.5:
      say: S je=i | X n’~=NEGATIVE | V ai=AUXILIARY | O rien=nothing | Vb compris=understand+PAST , | L2 mais=but | S2 je=i | O2 le=it:le | V2 montre=show | M2 fièrement=proudly | R2 à=to tous=all>every les=DEFINITE clients=customer !
      clauses: 2=main
  questions:
    - Qu’est-ce que Nina avait oublié ? | Que Tom avait un brouillon. | Son mot de passe. | La date de son examen.
    - Que fait Tom du mémoire ? | Il le montre aux clients. | Il en corrige les fautes. | Il écrit des recettes dessus.

making-a-case:
  title: Argumenter
  patterns:
    adding-a-point:
      name: Ajouter un argument plus fort
      shape: S V non seulement C , mais aussi C
      notes: not-only-with(non_seulement,mais_aussi) parallel-halves
    one-or-none:
      name: L’un ou l’autre, ni l’un ni l’autre
      shape:
        - S V soit … , soit …
        - S ne V ni O ni O
      notes: either-or-with(soit…_soit) neither-nor-with(ni…_ni) negative-concord(ni)
  sentences:
    adding-a-point.1:
      say: S cet=this appartement=apartment | V est=be | X@particle-before-focus(non_seulement) non=not:non@not-only-with(non_seulement,mais_aussi) seulement=only | C douillet=cozy , | Xb@not-only-with(non_seulement,mais_aussi) mais=but [ aussi=also ] | Cb abordable=affordable .
      also:
        - S V X Cb , Xb C
        - cet appartement est non seulement douillet, mais abordable aussi.
      not: non seulement > seulement non / ne seulement / non seul @fixed-expression(non_seulement)
    adding-a-point.2:
      say: S l’~=DEFINITE énergie=energy solaire=solar | V est=be | X@particle-before-focus(non_seulement) non=not:non@not-only-with(non_seulement,mais_aussi) seulement=only | C plus=more propre=clean , | Xb@not-only-with(non_seulement,mais_aussi) mais=but [ aussi=also ] | Cb moins=less chère=expensive>cheap | M que=than le=DEFINITE charbon=coal .
      also: S V X (C M , Xb Cb / Cb M , Xb C / Cb , Xb C M)
    adding-a-point.3:
      say: S vous=you+POLITE | V avez=AUXILIARY | X@particle-before-focus(non_seulement) non=not:non@not-only-with(non_seulement,mais_aussi) seulement=only | Vb identifié=identify+PAST | O le=DEFINITE problème=problem , | L2 mais=but [ aussi=also ] | V2 trouvé=find+PAST | O2 une=INDEFINITE solution=solution .
      clauses: 2=main
      also: vous avez non seulement identifié le problème, mais trouvé aussi une solution.
      not: mais aussi > et aussi / sinon aussi @fixed-pair(non_seulement,mais) / aussi mais @word-before-word(mais,aussi)
    adding-a-point.4:
      say: S les=DEFINITE vaccins=vaccine | V protègent=protect | O non=not:non@not-only-with(non_seulement,mais_aussi) seulement=only nos=our enfants=child , | Ob mais=but [ aussi=also ] toute=whole:tout la=DEFINITE collectivité=community .
      also: les vaccins protègent non seulement nos enfants, mais toute la collectivité aussi.
      not: protègent non seulement > non protègent seulement / protègent ne seulement / protègent non seuls @fixed-expression(non_seulement)
    adding-a-point.5:
      say: S c’~=this>she | V est=be | C non=not:non@not-only-with(non_seulement,mais_aussi) seulement=only ma=my collègue=colleague , | Cb mais=but [ aussi=also ] ma=my plus=most proche=close-adj amie=friend+FEMININE .
      also: c’est non seulement ma collègue, mais ma plus proche amie aussi.
    one-or-none.1:
      say: S nous=we | V pouvons=can | L2 soit=either@either-or-with(soit…_soit) | V2 reporter=postpone+INFINITIVE | O2 la=DEFINITE conférence=conference , | L3 soit=or:soit | O3 l’~=it:la | V3 organiser=hold-event+INFINITIVE | M3 en_ligne=online .
      clauses: 2=O 3=beside-2
    one-or-none.2:
      say: S je=i | X n’~=NEGATIVE@negative-concord(ni) | V ai=have | O ni=neither@neither-nor-with(ni…_ni) le=DEFINITE temps=time | Ob ni=nor l’~=DEFINITE énergie=energy | L2 de=LINKER>for | V2 me=REFLEXIVE disputer=argue+INFINITIVE>argument-quarrel .
      also: S X V Ob O L2 V2
      not: ni le temps ni > non le temps ni / ni le temps ou / ni le temps et @neither-nor-with(ni…_ni)
    one-or-none.3:
      say: S vous=you+POLITE | V pouvez=can | Vb déposer=submit | O votre=your demande=application | M soit=either@either-or-with(soit…_soit) en_ligne=online , | Mb soit=or:soit en_personne=in-person .
      also: S V Vb O Mb , M
      not: soit en_personne > ni en_personne / et en_personne / en_personne soit @either-or-with(soit…_soit)
    one-or-none.4:
      say: S ni=neither@neither-nor-with(ni…_ni) le=DEFINITE vendeur=seller | Sb ni=nor le=DEFINITE fabricant=manufacturer | X n’~=NEGATIVE@negative-concord(ni) | V ont=AUXILIARY répondu=answer+PAST | O à=to ma=my réclamation=complaint:la_réclamation .
      also: Sb S X V O
      not: n’~ ont > ont @negative-concord(ni) / n’~ ont pas @word-not-needed(pas) / ne ont @form-by-next-sound(n’)
    one-or-none.5:
      say: L soit=either@either-or-with(soit…_soit) | S ce=this thermomètre=thermometer | V est=be | C défectueux=faulty , | L2 soit=or:soit | S2 tu=you | V2 as=have | O2 une=INDEFINITE forte=high:fort fièvre=fever .
      clauses: 2=main
      also:
        - L2 S2 V2 O2 , L S V C
        - soit ce thermomètre est défectueux, soit tu as une fièvre forte.
    story.1:
      say: S le=DEFINITE nouveau=new dessert=dessert de=of Tom=tom | V contient=contain | O non=not:non seulement=only des=INDEFINITE pêches=peach , | Ob mais=but aussi=also des=INDEFINITE olives=olive .
    story.2:
      say: S ni=neither Mia=mia ni=nor Léo=leo | X ne=NEGATIVE | V peuvent=can | Vb en=of:en+it manger=eat | O plus=more d’~=than:de une=one cuillerée=spoonful .
    story.3:
      say: X franchement=frankly , | S tu=you | V dois=must | L2 soit=either | V2 modifier=change+INFINITIVE | O2 la=DEFINITE recette=recipe , | L3 soit=or:soit | V3 trouver=find+INFINITIVE | O3 des=INDEFINITE amis=friend plus=more courageux=brave .
      clauses: 2=O 3=beside-2
    story.4:
      say: C@extra-information un_peu=slightly vexé=offended , | S Tom=tom | V ajoute=add | O du=PARTITIVE>some vinaigre=vinegar | L2 et=and | V2 sert=serve | O2 le=DEFINITE dessert=dessert | C2 en_guise_de=as:en_guise_de salade=salad .
      clauses: 2=main
    story.5:
      say: S ses=his amis=friend | V mangent=eat | O tout=everything | L2 et=and | O2 le=he | V2 qualifient=call-name | C2 de=LINKER génie=genius .
      clauses: 2=main
  questions:
    - Qu’est-ce que Tom ajoute au plat ? | Du vinaigre. | Du miel. | De la crème.
    - Que pensent Mia et Léo de la salade ? | Ils l’adorent. | Elle est trop acide. | Elle est trop sucrée.

adding-detail:
  title: Donner des détails
  patterns:
    owner-or-place:
      name: Décrire par l’appartenance ou par le lieu
      shape:
        - S V O dont S V
        - S V O où S V
      notes: whose-with(dont) where-clause-with(où) relative-after-noun
      forms: sa fille joue → une collègue dont la fille joue
    extra-information:
      name: Ajouter une information en passant
      shape:
        - S , qui V … , V O
        - S , que S V , V …
      notes: extra-information relative-after-noun relative-word-first
  sentences:
    owner-or-place.1:
      say: S j’~=i | V ai=have | O une=INDEFINITE collègue=colleague | L2 dont=whose-link@whose-with(dont) | S2 la=DEFINITE fille=daughter | V2 joue=play-music | O2 du=of+DEFINITE violoncelle=cello .
      clauses: 2=in-O
      not: dont la > dont sa @word-for-this-sense(la,sa) / dont @word-needed(la) / qui la @whose-with(dont)
    owner-or-place.2:
      say: S c’~=this | V est=be | C la=DEFINITE maisonnette=cottage | P2 où=where-link@where-clause-with(où) | S2 nous=we | V2 avons=AUXILIARY passé=spend-time+PAST | O2 notre=our premier=first été=summer | M2 ensemble=together .
      clauses: 2=in-C
      also: S V C P2 S2 V2 M2 O2
      not: où > que / dont @where-clause-with(où) / dans où @word-not-needed(dans)
    owner-or-place.3:
      say: S les=DEFINITE passagers=passenger | L2 dont=whose-link@whose-with(dont) | S2 le=DEFINITE vol=flight | V2 a=AUXILIARY été=PASSIVE+PAST annulé=cancel | V recevront=receive+FUTURE | O une=INDEFINITE indemnisation=compensation .
      clauses: 2=in-S
      not: dont le > dont leur @word-for-this-sense(le,leur) / que le / qui le @whose-with(dont)
    owner-or-place.4:
      say: V connaissez=know:connaître - | S vous=you+POLITE | O un=INDEFINITE endroit=place | P2 où=where-link@where-clause-with(où) | S2 je=i | V2 peux=can | V2b louer=rent-verb | O2 un=INDEFINITE scooter=scooter ?
      clauses: 2=in-O
      also: (S V / V - S) O P2 (S2 V2 V2b / V2b) O2 ~S2 ~V2
    owner-or-place.5:
      say: S Léo=leo | V a=AUXILIARY interviewé=interview-verb+PAST | O un=INDEFINITE auteur=author | L2 dont=whose-link@whose-with(dont) | S2 le=DEFINITE premier=first roman=novel | V2 est=AUXILIARY devenu=become+PAST | C2 un=INDEFINITE best-seller=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S mon=my voisin=neighbor , | S2 [ qui=RELATIVE+SUBJECT@extra-information | V2 est=be ] | C2 [ un=INDEFINITE ] ingénieur=engineer à_la_retraite=retired , | V a=AUXILIARY réparé=repair+PAST | O mon=my télescope=telescope .
      clauses: 2=in-S
      also: ingénieur à la retraite, mon voisin a réparé mon télescope.
      not: qui est > que est @word-for-this-sense(qui,que) / qui il est @word-not-needed(il) / quel est @word-for-this-sense(qui,quel)
    extra-information.2:
      say: S le=DEFINITE vieux=old moulin=mill , | S2 qui=RELATIVE+SUBJECT@extra-information | V2 est=AUXILIARY | V2b resté=remain+PAST>be | C2 vide=empty | T2 pendant=for-duration des=INDEFINITE décennies=decade , | V est=be | T maintenant=now | C un=INDEFINITE musée=museum .
      clauses: 2=in-S
      also:
        - S , (S2 V2 V2b / V2b) (C2 T2) , V (T C) / T , S , S2 V2 V2b C2 T2 , V C / S , S2 T2 V2 V2b C2 , V (T C) ~S2 ~V2
        - T , S , (V2b C2 / C2) T2 , V C / S , C2 T2 , V (T C) ~S2 ~V2 ~V2b
        - (V2b C2 / C2) T2 , S V (T C) ~S2 ~V2 ~V2b
    extra-information.3:
      say: S madame_Novak=ms-novak , | S2 qui=RELATIVE+SUBJECT@extra-information | V2 fait=make>praise | T2 rarement=seldom | V2b des_compliments=praise:faire_des_compliments , | V a=AUXILIARY qualifié=call-name+PAST | O mon=my croquis=sketch | C de=LINKER@verb-takes-preposition(qualifier,de) chef-d’œuvre=masterpiece .
      clauses: 2=in-S
      also: S , S2 V2 T2 V2b , V C O
    extra-information.4:
      say: S ce=this tissu=fabric , | O2 [ que=RELATIVE+OBJECT@extra-information | S2 j’~=i | V2 ai=AUXILIARY ] acheté=buy+PAST | P2 en=in:en Inde=india , | V a=AUXILIARY été=PASSIVE+PAST teint=dye | M à=by:à la=DEFINITE main=hand .
      clauses: 2=in-S
      also: acheté en Inde, ce tissu a été teint à la main.
      not: que > qui @word-for-this-sense(que,qui) / dont @word-for-this-sense(que,dont) / quel @word-for-this-sense(que,quel)
    extra-information.5:
      say: S Léo=leo | V retourne=return:retourner | T souvent=often | P au=to+DEFINITE@contraction(à,Le) Caire=cairo , | P2 où=where-link@extra-information | S2 il=he | V2 a=AUXILIARY | T2 autrefois=once-formerly | V2b étudié=study+PAST | O2 le=DEFINITE journalisme=journalism .
      clauses: 2=in-P
      also: (S V T / T , S V) P , P2 (S2 V2 (T2 V2b) O2 / S2 V2 V2b O2 T2 / T2 S2 V2 V2b O2)
      not: où > que / qui / dont @where-clause-with(où)
    story.1:
      say: P au=at+DEFINITE marché=market , | S Mia=mia , | S2 qui=RELATIVE | V2 adore=adore | O2 les=DEFINITE vieux=old livres=book , | V trouve=find | O une=INDEFINITE photo=photo | Pb dans=in l’un=one d’~=of eux=they .
      clauses: 2=in-S
    story.2:
      say: S la=DEFINITE photo=photo>it | V montre=show | O une=INDEFINITE jeune=young femme=woman | P sur=on le=DEFINITE perron=porch de=of la=DEFINITE maison=house | P2 où=where-link | V2 vit=live | S2 monsieur_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V apporte=bring | O cette=this photo=photo | R à=to monsieur_Silva=mr-silva , | S2 qui=RELATIVE | O2 la=it:la | V2 contemple=gaze | M2 en=in:en silence=silence .
      clauses: 2=in-R
    story.4:
      say: S c’~=this | V est=be | C ma=my femme=wife , | L2 dont=whose-link | S2 j’~=i | V2 ai=AUXILIARY prêté=lend+PAST | O2 le=DEFINITE livre=book préféré=favorite | R2 à=to quelqu’un=someone | T2 il_y_a=ago quarante=forty ans=year:un_an .
      clauses: 2=in-C
    story.5:
      say: T le=DEFINITE lendemain=next+day:le_lendemain matin=morning , | S il=he | V trouve=find | O ce=this>that livre=book | P sur=on son=his perron=porch , | M avec=with un=INDEFINITE petit_mot=note de=from Mia=mia .
  questions:
    - Qu’était-il arrivé au livre ? | Monsieur Silva l’avait prêté. | Sa femme l’avait vendu. | Un voleur l’avait pris.
    - Que trouve monsieur Silva le lendemain matin ? | Le livre préféré de sa femme. | Une autre photo. | Une vieille lettre.

decisions:
  title: Les décisions
  patterns:
    action-left-out:
      name: Remplacer une action ou s’en passer
      shape:
        - au lieu de V O , S V
        - S V sans V O
      notes: instead-with(au_lieu_de) without-doing-with(sans) verb-form-after(sans,INFINITIVE)
    preferring-an-action:
      name: Préférer une action à une autre
      shape: S préfère V plutôt que de V
      notes: preference-with(préférer…_plutôt_que) verb-form-after(préférer,INFINITIVE)
      forms: préférer → je préfère, nous préférons
  sentences:
    action-left-out.1:
      say: L2 au_lieu_d’~=instead-of@instead-with(au_lieu_de) | V2 acheter=buy+INFINITIVE | O2 un=INDEFINITE nouvel=new@form-by-next-sound(nouvel) ordinateur_portable=laptop , | S j’~=i | V ai=AUXILIARY réparé=repair+PAST | O l’~=DEFINITE ancien=old:ancien .
      also: S V O L2 V2 O2
      not: acheter > achetant / acheté / achète @verb-form-after(au_lieu_de,INFINITIVE)
    action-left-out.2:
      say: S il=he | V a=AUXILIARY signé=sign+PAST | O le=DEFINITE bail=lease | L2 sans=without@without-doing-with(sans) | V2 consulter=consult+INFINITIVE | O2 un=INDEFINITE avocat=lawyer .
      also:
        - L2 V2 O2 , S V O
        - S V , L2 V2 O2 , O
      not: consulter > consultant / consulté @verb-form-after(sans,INFINITIVE) / de consulter @word-not-needed(de)
    action-left-out.3:
      say: S nous=we | V devrions=should | Vb coopérer=cooperate | L2 au_lieu_de=instead-of@instead-with(au_lieu_de) | V2 nous=RECIPROCAL accuser=blame+INFINITIVE | M2 [ mutuellement=each-other:mutuellement ] .
      also:
        - L2 V2 M2 , S V Vb
        - S V , L2 V2 M2 , Vb
    action-left-out.4:
      say: S tu=you | V peux=can | Vb comprendre=understand | O ce=this film=movie | L2 sans=without@without-doing-with(sans) | V2 lire=read+INFINITIVE | O2 les=DEFINITE sous-titres=subtitle ?
      also: V - S Vb O L2 V2 O2 / L2 V2 O2 , (S V / V - S) Vb O
      not: lire > lisant / lis @verb-form-after(sans,INFINITIVE) / à lire @word-not-needed(à)
    action-left-out.5:
      say: L2 au_lieu_de=instead-of@instead-with(au_lieu_de) | V2 vendre=sell+INFINITIVE | O2 leur=their piano=piano , | S ils=they | O l’~=it:le | V ont=AUXILIARY donné=donate:donner+PAST | R à=to une=INDEFINITE école=school .
      also: S O V R L2 V2 O2
    preferring-an-action.1:
      say: S je=i | V préfère=prefer@preference-with(préférer…_plutôt_que) | Vb marcher=walk+INFINITIVE | L2 plutôt_que=than:plutôt_que [ de=LINKER ] | V2 prendre=take-transport+INFINITIVE | O2 un=INDEFINITE bus=bus bondé=crowded .
      also: L2 V2 O2 , S V Vb
      not: prendre > prends / prenant / pris @verb-form-after(plutôt_que_de,INFINITIVE)
    preferring-an-action.2:
      say: S tu=you | V préfères=prefer@preference-with(préférer) | V2 hacher=chop+INFINITIVE | O2 les=DEFINITE oignons=onion | L3 ou=or | V3 éplucher=peel+INFINITIVE | O3 les=DEFINITE pommes_de_terre=potato ?
      clauses: 2=O 3=beside-2
      also: (S V / V - S) (V2 O2 L3 V3 O3 / V3 O3 L3 V2 O2)
      not: hacher > haches / hachant @verb-form-after(préférer,INFINITIVE) / à hacher @word-not-needed(à)
    preferring-an-action.3:
      say: S beaucoup=many d’~=of employés=employee | V préfèrent=prefer@preference-with(préférer…_plutôt_que) | Vb travailler=work+INFINITIVE | P à=at la=DEFINITE maison=home | L2 plutôt_que=than:plutôt_que [ de=LINKER ] | V2 faire_la_navette=commute+INFINITIVE | T2 tous=all>every les=DEFINITE jours=day .
      also:
        - L2 V2 T2 , S V Vb P
        - S , L2 V2 T2 , V Vb P
    preferring-an-action.4:
      say: S nous=we | V préférons=prefer@preference-with(préférer…_plutôt_que) | Vb perdre=lose+INFINITIVE | O de_l’~=PARTITIVE argent=money | L2 plutôt_que=than:plutôt_que [ de=LINKER ] | V2 tromper=deceive+INFINITIVE | O2 nos=our clients=client .
      also: L2 V2 O2 , S V Vb O
      not: perdre > perdons / perdu @verb-form-after(préférer,INFINITIVE) / à perdre @word-not-needed(à)
    preferring-an-action.5:
      say: S Sara=sara | V préfère=prefer@preference-with(préférer…_plutôt_que) | Vb résoudre=solve+INFINITIVE | O les=DEFINITE problèmes=problem | L2 plutôt_que=than:plutôt_que [ de=LINKER ] | V2 s’~=REFLEXIVE en=about:en+they@stand-in-word(en) plaindre=complain+INFINITIVE .
      also:
        - L2 V2 , S V Vb O
        - S , L2 V2 , V Vb O
    story.1:
      say: S un=INDEFINITE prestigieux=prestigious hôpital=hospital du=of+DEFINITE Canada=canada | V propose=offer | R à=to Sara=sara | O un=INDEFINITE poste=job:le_poste de=of>as directrice=director+FEMININE bien_payé=well-paid .
    story.2:
      say: L2 au_lieu_de=instead-of | V2 fêter=celebrate+INFINITIVE | O2 ça=this:ça , | S elle=she | V balaie=sweep | O la=DEFINITE terrasse=terrace | L3 sans=without | V3 dire=say+INFINITIVE | O3 un=INDEFINITE mot=word .
    story.3:
      say: X franchement=frankly , | S je=i | V préfère=prefer | Vb soigner=treat-medically | O des=INDEFINITE patients=patient | L2 plutôt_que=than:plutôt_que de=LINKER | V2 rester_assise=sit:rester_assis+INFINITIVE | P2 en=in:en réunion=meeting | T2 toute=all la=DEFINITE journée=day:la_journée .
    story.4:
      say: L@linker-opens-sentence alors=then , | V restons=stay+we+IMPERATIVE | P dans=in la=DEFINITE ville=town | P2 où=where-link | S2 tu=you | V2 es=be | C2 heureuse=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V est=be | C soulagée=relieved , | L2 et=and | S2 Omar=omar | V2 avoue=confess | L3 que=that-clause , | X3@comment-first de_toute_façon=anyway , | S3 il=he | V3 a=AUXILIARY perdu=lose+PAST | O3 leurs=their passeports=passport .
      clauses: 2=main 3=O2
  questions:
    - Pourquoi Sara ne veut-elle pas de ce poste ? | Elle préfère soigner des patients. | Le salaire est bas. | Il fait trop froid au Canada.
    - Qu’est-ce qu’Omar avoue ? | Il a perdu les passeports. | Il a acheté les billets. | Il a peur de l’avion.

in-a-meeting:
  title: En réunion
  patterns:
    said-or-believed:
      name: Ce que l’on dit ou croit
      shape:
        - on dit que S V
        - S V+rait O
      notes: hearsay-with(on_dit_que) hearsay-with(-rait)
      forms: elles préparent → elles prépareraient
    recommending-and-insisting:
      name: Recommander et exiger
      shape:
        - S R recommande de V
        - S exige que S V
      notes: ask-someone-with(de) demand-takes-form(SUBJUNCTIVE)
      forms:
        - il est → qu’il soit
        - nous reportons → que nous reportions
  sentences:
    said-or-believed.1:
      say: S on=one-general | V dit=say@hearsay-with(on_dit_que) | L2 que=that-clause | S2 la=DEFINITE nouvelle=new directrice=director+FEMININE | V2 est=be | C2 très=very exigeante=demanding .
      clauses: 2=O
      also: S V S2 C2 / S2 V2 , V - S , C2 / S2 , V - S , V2 C2 / S2 V2 C2 , V - S ~L2 ~V2
      not: on dit que > on disent que @verb-agrees / dit que @word-needed(on) / on dit de @that-clause-with(que)
    said-or-believed.2:
      say: S nos=our bénéfices=profit | V devraient=must+CONDITIONAL>expect@hearsay-with(devraient) | Vb augmenter=rise+INFINITIVE | M sensiblement=significantly | T l’~=DEFINITE année=year prochaine=next .
      also:
        - T , S V (Vb M) / S V M Vb T
        - S V , T , (Vb M) / S , T , V (Vb M)
      not: devraient augmenter > devraient augmentent @one-verb-changes / devraient d’~ augmenter @word-not-needed(d’) / devrait augmenter @verb-agrees
    said-or-believed.3:
      say: S on=one-general | V pense=think>believe@hearsay-with(on_pense_que) | L2 qu’~=that-clause | S2 un=INDEFINITE câble=cable défectueux=faulty | V2 a=AUXILIARY causé=cause+PAST | O2 l’~=DEFINITE incendie=fire-blaze .
      clauses: 2=O
      not: on pense qu’~ > on pensent qu’~ @verb-agrees / se pense qu’~ @people-in-general-with(on) / on pense @word-needed(que)
    said-or-believed.4:
      say: S les=DEFINITE deux=two sociétés=corporation | V prépareraient=prepare+CONDITIONAL>plan-verb+report-verb@hearsay-form | O une=INDEFINITE fusion=merger .
    said-or-believed.5:
      say: S on=one-general | V estime=estimate@hearsay-with(on_estime_que) | L2 que=that-clause | S2 le=DEFINITE projet=project | V2 prendra=take-time+FUTURE | O2 une=one décennie=decade .
      clauses: 2=O
      not: prendra > prenne / prendre @verb-form-after(on_estime_que,INDICATIVE) / prendront @verb-agrees
    recommending-and-insisting.1:
      say: S je=i | R [ vous=you+POLITE ] | V recommande=recommend | L2 de=LINKER@ask-someone-with(de) | V2 faire=make+INFINITIVE | O2 une=INDEFINITE sauvegarde=backup de=of vos=your données=data .
      clauses: 2=O
      not: de faire > faire / à faire @verb-takes-preposition(recommander,de) / de faites @verb-form-after(de,INFINITIVE)
    recommending-and-insisting.2:
      say: S madame_Novak=ms-novak | V exige=demand>insist | L2 que=that-clause | S2 chaque=every employé=employee | V2 soit=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 ponctuel=punctual .
      clauses: 2=O
      not: soit > est / sera / être @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.3:
      say: S je=i | V suggère=suggest | L2 que=that-clause | S2 nous=we | V2 reportions=postpone+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 la=DEFINITE campagne=campaign de=of publicité=advertising | T2 au=to+DEFINITE>until printemps=spring .
      clauses: 2=O
      also: S V L2 S2 V2 T2 O2
    recommending-and-insisting.4:
      say: S les=DEFINITE ouvriers=worker | V ont=AUXILIARY exigé=demand+PAST | L2 que=that-clause | S2 l’~=DEFINITE entreprise=company | V2 augmente=raise:augmenter+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 leurs=their salaires=wage .
      clauses: 2=O
      not: augmente > augmentait / augmentera / augmenter @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: R [ me=i ] | V@verb-before-clause recommandez=recommend - | S vous=you+POLITE | L2 de=LINKER@ask-someone-with(de) | V2 chercher=look-for+INFINITIVE | O2 un=INDEFINITE autre=other fournisseur=supplier ?
      clauses: 2=O
      also: S R V L2 V2 O2
    story.1:
      say: S on=one-general | V dit=say | L2 que=that-clause | S2 le=DEFINITE nouveau=new client=client , | S2b@extra-information un=INDEFINITE riche=wealthy banquier=banker , | V2 déteste=hate | V2b attendre=wait .
      clauses: 2=O
    story.2:
      say: S j’~=i | V insiste=insist | L2 pour_que=so-that>that-clause | S2 vous=you+POLITE | V2 soyez=be+SUBJUNCTIVE | P2 ici=here | T2 demain=tomorrow | T2b à=at neuf=nine heures=hour>oclock précises=precisely:précis .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V arrive=arrive | T avec=with vingt=twenty minutes=minute de=of retard=delay>late-adv | L2 et=and | V2 entre=enter | M2 nerveusement=nervously | P2 dans=into une=INDEFINITE salle_de_réunion=conference-room vide=empty .
      clauses: 2=main
    story.4:
      say: V avons=AUXILIARY - | S nous=we | Vb perdu=lose+PAST | O le=DEFINITE client=client | M à_cause_de=because-of moi=i ?
    story.5:
      say: S il=he | V est=PASSIVE attendu=expect:attendre | T à=at dix=ten heures=hour>oclock , | L2 mais=but | S2 j’~=i | V2 ai=AUXILIARY dit=say+PAST | O2 neuf=nine heures=hour>oclock | L3 parce_que=because | S3 je=i | O3 vous=you+POLITE | V3 connais=know:connaître | M3 bien=well .
      clauses: 2=main 3=under-2
  questions:
    - De combien de temps Mia est-elle en retard ? | De vingt minutes. | De cinq minutes. | D’une heure.
    - Pourquoi le client n’est-il pas là ? | La réunion commence plus tard. | Il est déjà parti. | Il a raté son train.

two-sides:
  title: Le pour et le contre
  patterns:
    contrasting-facts:
      name: Opposer deux faits
      shape:
        - S V , tandis que S V
        - S V , alors que S V
      notes: whereas-with(tandis_que) verb-form-after(tandis_que,INDICATIVE) parallel-halves
    despite-obstacles:
      name: Ce qui reste vrai malgré un obstacle
      shape:
        - malgré M , S V
        - S V même si S V
      notes: despite-with(malgré) even-if-with(même_si) verb-form-after(même_si,INDICATIVE)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V est=be | C optimiste=optimist , | L2 tandis_que/tandis_qu’~=whereas@whereas-with(tandis_que) | S2 sa=his femme=wife | V2 est=be | C2 pessimiste=pessimist .
      also:
        - L2 S2 V2 C2 , S V C
        - tandis qu’Omar est optimiste, sa femme est pessimiste.
      not: tandis_que sa femme est > tandis sa femme est @word-needed(que) / tandis_que sa femme soit @verb-form-after(tandis_que,INDICATIVE) / sa femme tandis_que est @linker-first
    contrasting-facts.2:
      say: S j’~=i | V aime=like | O l’~=DEFINITE architecture=architecture contemporaine=contemporary , | L2 alors_que=whereas:alors_que@whereas-with(alors_que) | S2 mon=my grand_frère=older-brother | V2 préfère=prefer | O2 les=DEFINITE châteaux=castle médiévaux=medieval .
      also: L2 S2 V2 O2 , S V O / L2 S V O , S2 V2 O2 / S2 V2 O2 , L2 S V O
    contrasting-facts.3:
      say: S la=DEFINITE population=population urbaine=urban | V augmente=grow:augmenter , | L2 tandis_que=whereas@whereas-with(tandis_que) | S2 la=DEFINITE population=population rurale=rural | V2 diminue=shrink .
      also:
        - L2 S2 V2 , S V / L2 S V , S2 V2 / S2 V2 , L2 S V / S V , L2 V2 S2
        - la population urbaine augmente, tandis que la rurale diminue.
        - tandis que la population urbaine augmente, la rurale diminue.
      not: tandis_que > tandis @word-needed(que) / malgré / contrairement @whereas-with(tandis_que)
    contrasting-facts.4:
      say: S tu=you | V as=have | O un=INDEFINITE salaire=salary fixe=fixed , | L2 alors_que=whereas:alors_que@whereas-with(alors_que) | S2 mes=my revenus=income | V2 changent=change-intransitive | T2 chaque=every mois=month .
      also: L2 (S2-V2 T2) , S V O / L2 S V O , S2 V2 T2 / S2 V2 T2 , L2 S V O / S V O , L2 T2 S2 V2
    contrasting-facts.5:
      say: S les=DEFINITE hiboux=owl | V chassent=hunt | T habituellement=usually | Tb la=DEFINITE nuit=night , | L2 tandis_que=whereas@whereas-with(tandis_que) | S2 les=DEFINITE aigles=eagle | V2 chassent=hunt | T2 le=DEFINITE jour=daytime .
      also:
        - L2 S2 V2 T2 , S V T Tb / L2 S V T Tb , S2 V2 T2 / S2 V2 T2 , L2 S V T Tb / T , S V Tb , L2 S2 V2 T2
        - (S , T , V Tb / S V Tb T) , L2 S2 V2 T2
      not: tandis_que les aigles chassent > tandis les aigles chassent @word-needed(que) / tandis_que les aigles chasser @verb-form-after(tandis_que,INDICATIVE) / pendant les aigles chassent @whereas-with(tandis_que)
    despite-obstacles.1:
      say: M malgré=despite@despite-with(malgré) la=DEFINITE forte=heavy-intense pluie=rain , | S elle=she | V a=AUXILIARY terminé=finish+PAST | O son=her premier=first marathon=marathon .
      also:
        - S V O M / S V , M , O
        - malgré la pluie forte, elle a terminé son premier marathon.
        - elle a terminé son premier marathon malgré la pluie forte.
        - elle a, malgré la forte pluie, terminé son premier marathon.
      not: malgré > malgré de @word-not-needed(de) / bien_que @word-for-this-sense(malgré,bien_que) / même_si @word-for-this-sense(malgré,même_si)
    despite-obstacles.2:
      say: S je=i | V continuerai=continue+FUTURE | Vb à=LINKER écrire=write | L2 même_si=even-if@even-if-with(même_si) | S2 personne=nobody | X2 ne=NEGATIVE | V2 publie=publish | O2 mon=my roman=novel .
      also: L2 S2 X2 V2 O2 , S V Vb
      not: même_si personne ne publie > malgré personne ne publie @word-for-this-sense(même_si,malgré) / même personne ne publie @word-needed(si) / même_si personne ne publie pas @word-not-needed(pas)
    despite-obstacles.3:
      say: M malgré=despite@despite-with(malgré) sa=his modeste=modest-small retraite=pension , | S il=he | V aide=help | T toujours=always | Mb généreusement=generously | O ses=his voisins=neighbor .
      also:
        - M , S V T O Mb / S V T (Mb O) , M
        - malgré sa retraite modeste, il aide toujours généreusement ses voisins.
        - malgré sa retraite modeste, il aide toujours ses voisins généreusement.
        - il aide toujours généreusement ses voisins, malgré sa retraite modeste.
        - il aide toujours ses voisins généreusement, malgré sa retraite modeste.
    despite-obstacles.4:
      say: S vous=you-plural | V devez=must | Vb obéir=obey | O aux=to+DEFINITE@verb-takes-preposition(obéir,à) règles=rule | L2 même_si=even-if@even-if-with(même_si) | S2 elles=they+FEMININE | V2 semblent=seem | C2 absurdes=absurd .
      also: L2 S2 V2 C2 , S V Vb O
      not: même_si > même @word-needed(si) / malgré @word-for-this-sense(même_si,malgré) / même_si qu’~ @word-not-needed(qu’)
    despite-obstacles.5:
      say: M malgré=despite@despite-with(malgré) plusieurs=several revers=setback , | S nous=we | V restons=remain>be+still | C optimistes=optimistic | Mb quant_au=about:quant_à+DEFINITE résultat=outcome .
      also:
        - S V C Mb , M / S V , M , C Mb / S V C , M , Mb
        - Mb , S V C , M
    story.1:
      say: S Nina=nina | V veut=want | Vb regarder=watch | O les=DEFINITE étoiles=star , | L2 tandis_que=whereas | S2 Léo=leo | V2 veut=want | V2b rester=stay | P2 près=near>next-to de=of la=DEFINITE cheminée=fireplace .
    story.2:
      say: S je=i | V monte=go:monter+up | P sur=on la=DEFINITE colline=hill , | L2 même_si=even-if | S2 je=i | V2 dois=must | V2b y=there:y aller=go | M2 seule=alone .
    story.3:
      say: M malgré=despite le=DEFINITE vent=wind glacial=icy , | S Léo=leo | V porte=carry | O le=DEFINITE télescope=telescope de=of Nina=nina | L2 et=and | V2 râle=grumble | T2 sans_arrêt=constantly .
      clauses: 2=main
    story.4:
      say: P au=at+DEFINITE sommet=top , | S il=he | V regarde=look | Pb dans=in>through le=DEFINITE télescope=telescope | L2 et=and | V2 en=of:en+it a=have>gasp le_souffle_coupé=gasp+amazement .
      clauses: 2=main
    story.5:
      say: T deux=two heures=hour plus_tard=later , | S Nina=nina | V veut=want | M à_tout_prix=desperately | Vb rentrer=go:rentrer+home , | L2 tandis_que=whereas | S2 Léo=leo | V2 refuse=refuse | V2b de=LINKER partir=leave .
  questions:
    - Que fait Léo pendant la montée ? | Il porte le télescope. | Il chante une chanson. | Il prend des photos.
    - Qui veut rentrer, à la fin ? | Nina. | Léo. | Tous les deux.
