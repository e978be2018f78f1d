people-and-things:
  title: Les gens et les choses
  patterns:
    one-who-does:
      name: Décrire quelqu’un ou quelque chose par ce qu’il fait
      shape: S V O qui V O
      notes: relative-with(qui) relative-after-noun subject-marker(qui)
    thing-acted-on:
      name: Décrire une chose par ce qu’on en fait
      shape:
        - S que S V … V C
        - S V O que S V
      notes: relative-with(que) relative-after-noun word-needed(que)
      forms: Tom a préparé la tarte → la tarte que Tom a préparée
  sentences:
    one-who-does.1:
      say: S je=i | V connais=know-person | O un=INDEFINITE mécanicien=mechanic | S2 qui=RELATIVE+SUBJECT@relative-with(qui) | V2 répare=repair | O2 les=DEFINITE vieilles=old motos=motorcycle .
      clauses: 2=in-O
      not: qui répare > que répare @word-for-this-sense(qui,que) / qui il répare @word-not-needed(il) / répare @word-needed(qui)
    one-who-does.2:
      say: S la=DEFINITE femme=woman | S2 qui=RELATIVE+SUBJECT@relative-with(qui) | V2 habite=live:habiter | P2 au-dessus=upstairs:au-dessus | V est=be | C architecte=architect .
      clauses: 2=in-S
      not: qui habite > qu’~ habite @word-for-this-sense(qui,que) / qui habitent @verb-agrees / habite qui @relative-word-first
    one-who-does.3:
      say: X [ est-ce_que=QUESTION ] | S c’~=this | V est=be | C le=DEFINITE ferry=ferry | S2 qui=RELATIVE+SUBJECT@relative-with(qui) | V2 va=go | P2 sur=on>to l’~=DEFINITE île=island ?
      clauses: 2=in-C
    one-who-does.4:
      say: S nous=we | V avons=have>need besoin=need | O de=of bénévoles=volunteer | S2 qui=RELATIVE+SUBJECT@relative-with(qui) | V2 parlent=speak | M2 couramment=fluently | O2 deux=two langues=language .
      clauses: 2=in-O
      also: S V O S2 V2 O2 M2
      not: qui parlent > qui parle @verb-agrees / que parlent @word-for-this-sense(qui,que) / qui ils parlent @word-not-needed(ils)
    one-who-does.5:
      say: S mes=my voisins=neighbor | V ont=have | O un=INDEFINITE chiot=puppy | S2 qui=RELATIVE+SUBJECT@relative-with(qui) | V2 aboie=bark | T2 toute=all la=DEFINITE nuit=night .
      clauses: 2=in-O
    thing-acted-on.1:
      say: S la=DEFINITE tarte=pie | O2 que=RELATIVE+OBJECT@relative-with(que) | S2 Tom=tom | V2 a=AUXILIARY préparée=prepare+PAST>bake@verb-agrees-with-object | V est=be | C délicieuse=delicious .
      clauses: 2=in-S
      not: que Tom > Tom @word-needed(que) / qui Tom @word-for-this-sense(que,qui) / que Tom l’~ @word-not-needed(l’)
    thing-acted-on.2:
      say: S je=i | X ne=NEGATIVE | V peux=can | Xb pas=not | Vb ouvrir=open | O le=DEFINITE document=document | O2 que=RELATIVE+OBJECT@relative-with(que) | S2 vous=you+POLITE | V2 avez=AUXILIARY envoyé=send+PAST .
      clauses: 2=in-O
      also: S X V Vb O O2 S2 V2 ~Xb
      not: que vous > vous @word-needed(que) / qui vous @word-for-this-sense(que,qui) / quoi vous @word-for-this-sense(que,quoi)
    thing-acted-on.3:
      say: S Sara=sara | V porte=wear | O le=DEFINITE collier=necklace | O2 qu’~=RELATIVE+OBJECT@relative-with(que) | S2 Omar=omar | R2 lui=she+DATIVE | V2 a=AUXILIARY offert=give:offrir+PAST .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S le=DEFINITE comptable=accountant | O2 que=RELATIVE+OBJECT@relative-with(que) | S2 nous=we | V2 avons=AUXILIARY embauché=hire+PAST | V est=be | C très=very fiable=reliable .
      clauses: 2=in-S
      not: que nous > qui nous @word-for-this-sense(que,qui) / nous @word-needed(que) / que nous l’~ @word-not-needed(l’)
    thing-acted-on.5:
      say: P où=where | V sont=be | S les=DEFINITE souvenirs=souvenir | O2 que=RELATIVE+OBJECT@relative-with(que) | S2 tu=you | V2 as=AUXILIARY achetés=buy+PAST+PLURAL@verb-agrees-with-object ?
      clauses: 2=in-S
      also: S O2 S2 V2 V P
      not: que tu as achetés > que tu as achetée @verb-agrees-with-object / qui tu as achetés @word-for-this-sense(que,qui) / tu as achetés @word-needed(que)
    story.1:
      say: S Mia=mia | X ne=NEGATIVE | V trouve=find | Xb pas=not | O les=DEFINITE gants=glove | O2 qu’~=RELATIVE | S2 elle=she | V2 a=AUXILIARY tricotés=knit+PAST | T2 l’~=DEFINITE hiver=winter dernier=last-previous .
      clauses: 2=in-O
    story.2:
      say: S elle=she | V interroge=ask:interroger | O monsieur_Silva=mr-silva , | Ob@extra-information le=DEFINITE voisin=neighbor | S2 qui=RELATIVE | V2 remarque=notice | O2 tout=everything .
      clauses: 2=in-Ob
    story.3:
      say: S je=i | V connais=know-person | O une=INDEFINITE voleuse=thief+FEMININE | S2 qui=RELATIVE | V2 dérobe=steal:dérober | O2 les=DEFINITE choses=thing douces=soft et=and chaudes=warm .
      clauses: 2=in-O
    story.4:
      say: P dans=in son=his sous-sol=basement , | S trois=three minuscules=tiny chatons=kitten | V dorment=sleep | Pb sur=on les=DEFINITE gants=glove .
    story.5:
      say: S Mia=mia | V pardonne=forgive | R à=to leur=their mère=mother | L2 et=and | R2 lui=she+DATIVE | V2 apporte=bring | X2 aussi=also | O2 une=INDEFINITE écharpe=scarf .
      clauses: 2=main
  questions:
    - Où sont les gants ? | Dans un sous-sol. | Dans un jardin. | Sous un lit.
    - Qu’est-ce que Mia apporte à la mère des chatons ? | Une écharpe. | Du lait. | Un coussin.

arrangements:
  title: S’organiser
  patterns:
    real-condition:
      name: Dire ce qui se passera sous une condition
      shape:
        - si S V , S V+ra
        - V si S V
      notes: condition-with(si) verb-form-after(si,PRESENT)
      forms: si + il → s’il
    exception-or-requirement:
      name: Indiquer la seule exception ou la seule exigence
      shape:
        - S V , sauf si S V
        - S V , à moins de V
        - S V , du moment que S V
      notes: unless-with(sauf_si) unless-with(à_moins_de) as-long-as-with(du_moment_que)
  sentences:
    real-condition.1:
      say: L2 s’~=if@condition-with(si) | S2 il=PLACEHOLDER | V2 pleut=rain-verb@verb-form-after(si,PRESENT) | T2 demain=tomorrow , | S nous=we | V annulerons=cancel+FUTURE | O le=DEFINITE pique-nique=picnic .
      also:
        - S V O (L2-S2-V2 T2) / T2 , L2 S2 V2 , S V O
        - T2 , S V O L2 S2 V2
      not: s’~ il pleut > s’~ il pleuvra / s’~ il pleuve @verb-form-after(si,PRESENT) / s’~ pleut @word-needed(il)
    real-condition.2:
      say: L2 si=if@condition-with(si) | S2 vous=you+POLITE | V2 vous=REFLEXIVE inscrivez=register | T2 aujourd’hui=today , | S vous=you+POLITE | V obtiendrez=get+FUTURE | O une=INDEFINITE réduction=discount .
      also: S V O L2 (S2-V2 T2) / (L2 T2 / T2 , L2) S2 V2 , S V O
      not: inscrivez > inscrirez / inscririez / inscrire @verb-form-after(si,PRESENT)
    real-condition.3:
      say: V appelez=call+IMPERATIVE - | O@pronoun-attached-after-verb moi=i | T immédiatement=immediately | L2 si=if@condition-with(si) | S2 la=DEFINITE douleur=pain | V2 augmente=rise>become+bad .
      also: L2 S2 V2 , V - O T
    real-condition.4:
      say: L2 si/s’~=if@condition-with(si) | S2 Léo=leo | V2 obtient=get | O2 son=his visa=visa , | S il=he | V prendra=take+FUTURE>fly l’avion=plane>fly | P pour=for>to l’~=DEFINITE Inde=india .
      also:
        - Léo prendra l’avion pour l’Inde s’il obtient son visa.
        - s’il obtient son visa, Léo prendra l’avion pour l’Inde.
        - Léo, s’il obtient son visa, prendra l’avion pour l’Inde.
      not: obtient > obtiendra / obtienne / obtiendrait @verb-form-after(si,PRESENT)
    real-condition.5:
      say: X [ est-ce_que=QUESTION ] | S je=i | V peux=can | Vb obtenir=get | O un=INDEFINITE remboursement=refund | L2 si=if@condition-with(si) | S2 les=DEFINITE sandales=sandal | X2 ne=NEGATIVE | R2 [ me=i ] | V2 vont=go>fit | X2b pas=not ?
      also:
        - L2 S2 X2 R2 V2 X2b , X S V Vb O
        - X , L2 S2 X2 R2 V2 X2b , S V Vb O
    exception-or-requirement.1:
      say: S je=i | X ne=NEGATIVE | O t’~=you | V appellerai=call+FUTURE | Xb pas=not , | L2 sauf=unless:sauf_si@unless-with(sauf_si) si=if | S2 c’~=it:ce | V2 est=be | C2 urgent=urgent .
      also: L2 S2 V2 C2 , S X O V Xb
      not: sauf si c’~ est > sauf c’~ est @word-needed(si) / si sauf c’~ est @word-before-word(sauf,si) / sauf si ce sera @verb-form-after(si,PRESENT)
    exception-or-requirement.2:
      say: S tu=you | V peux=may-allowed | Vb emprunter=borrow | O ma=my camionnette=van , | L2 du_moment_que=as-long-as@as-long-as-with(du_moment_que) | S2 tu=you | V2 conduis=drive | M2 prudemment=carefully .
      also: L2 S2 V2 M2 , S V Vb O
      not: tu conduis > tu conduire / tu conduit @verb-agrees / conduis @word-needed(tu)
    exception-or-requirement.3:
      say: S nous=we | X n’~=NEGATIVE | V aurons=have+FUTURE>get | Xb pas=not | O de=PARTITIVE table=table , | L2 à_moins_d’~=unless:à_moins_de@unless-with(à_moins_de) | V2 avoir=have+INFINITIVE | O2 une=INDEFINITE réservation=reservation .
      also: L2 V2 O2 , S X V Xb O
      not: avoir > avons / ayons / ayant @verb-form-after(à_moins_de,INFINITIVE)
    exception-or-requirement.4:
      say: S n’importe_quelle=any auberge=hostel | V fera_l’affaire=fit:faire_l’affaire+FUTURE>fine-acceptable , | L2 du_moment_qu’~=as-long-as@as-long-as-with(du_moment_que) | S2 elle=it:elle | V2 est=be | C2 propre=clean .
      also: L2 S2 V2 C2 , S V / S , L2 S2 V2 C2 , V
    exception-or-requirement.5:
      say: S l’~=DEFINITE orchestre=orchestra | V jouera=play-music+FUTURE | P en_plein_air=outdoors , | L2 sauf=unless:sauf_si@unless-with(sauf_si) s’~=if | S2 il=PLACEHOLDER | V2 y=exist+PART a=exist | O2@existing-thing-after-verb un=INDEFINITE orage=storm:un_orage .
      also:
        - L2 S2 V2 O2 , S V P
        - S , L2 S2 V2 O2 , V P
      not: y a > y aura / y ait / y aurait @verb-form-after(si,PRESENT)
    story.1:
      say: L2 si=if | S2 tu=you | V2 gardes=babysit | O2 la=DEFINITE petite=small>child | T2 samedi=saturday , | S je=i | R te=you | V préparerai=prepare+FUTURE>cook | O un=INDEFINITE dîner=dinner .
    story.2:
      say: S Nina=nina | V hésite=hesitate , | L2 parce_qu’~=because | S2 elle=she | V2 se=REFLEXIVE souvient=remember | T2 encore=still | O2 de=of son=his horrible=horrible soupe=soup aux=with:à+DEFINITE choux=cabbage .
    story.3:
      say: S Sara=sara et=and moi=i | V allons=go>FUTURE | Vb manquer=miss-event | O le=DEFINITE concert=concert de=of jazz=jazz , | L2 sauf=unless:sauf_si si=if | S2 tu=you | O2 nous=we | V2 aides=help .
    story.4:
      say: S je=i | V viendrai=come+FUTURE , | L2 du_moment_que=as-long-as | S2 tu=you | V2 promets=promise | V2b de=LINKER ne=NEGATIVE pas=not cuisiner=cook !
    story.5:
      say: T le=DEFINITE samedi=saturday , | S Omar=omar | V commande=order | O une=INDEFINITE pizza=pizza , | L2 et=and | S2 sa=his fille=daughter | V2 remercie=thank | M2 chaleureusement=warmly | O2 Nina=nina .
      clauses: 2=main
  questions:
    - Où Omar et Sara veulent-ils aller ? | À un concert. | À un mariage. | Au restaurant.
    - Que doit promettre Omar ? | De ne pas cuisiner. | De ne pas être en retard. | De ne pas chanter.

what-happened:
  title: Ce qui s’est passé
  patterns:
    background-and-event:
      name: Dire ce qui se passait quand un événement est survenu
      shape:
        - S V+ait quand S a V
        - S a V pendant que S V+ait
      notes: background-and-event(je_repassais,a_sonné) imperfective-for-ongoing
      forms:
        - jouer → je jouais, elle jouait, nous jouions
        - faire → vous faisiez
    before-after-doing:
      name: Situer une action avant ou après une autre
      shape:
        - V O avant de V
        - après avoir V , S V
      notes: before-with(avant_de) after-with(après_avoir) shared-subject
      forms:
        - signer → avant de signer
        - signer → après avoir signé
  sentences:
    background-and-event.1:
      say: S je=i | V repassais=iron-verb+IMPERFECT@background-and-event(repassais,a_sonné) | O une=INDEFINITE chemise=shirt | L2 quand=when-link | S2 le=DEFINITE téléphone=phone | V2 a=AUXILIARY sonné=ring-verb+PAST .
      also: L2 S2 V2 , S V O / L2 S V O , S2 V2 / S2 V2 L2 S V O
      not: repassais > repasse @tense-matches-time / repassait @verb-agrees / repassé @form-needed(IMPERFECT)
    background-and-event.2:
      say: S Nina=nina | V s’~=REFLEXIVE est=AUXILIARY blessée=hurt-injure+PAST | P au=at+DEFINITE poignet=wrist | L2 pendant_qu’~=while | S2 elle=she | V2 jouait=play+IMPERFECT@background-and-event(jouait,s’est_blessée) | O2 au=at+DEFINITE tennis=tennis .
      also: L2 S2 V2 O2 , S V P / S , L2 S2 V2 O2 , V P
      not: jouait > joue / jouera @tense-matches-time / jouant @form-needed(IMPERFECT)
    background-and-event.3:
      say: S nous=we | V traversions=cross+IMPERFECT@background-and-event(traversions,s’est_arrêté) | O le=DEFINITE pont=bridge | L2 quand=when-link | S2 le=DEFINITE moteur=engine | V2 s’~=REFLEXIVE est=AUXILIARY arrêté=stop+PAST .
      also: L2 S2 V2 , S V O / L2 S V O , S2 V2 / S2 V2 L2 S V O
      not: traversions > étions traversant @form-needed(IMPERFECT) / traverserons @tense-matches-time / traversaient @verb-agrees
    background-and-event.4:
      say: L2 pendant_que=while | S2 tout_le_monde=everyone | V2 dormait=sleep+IMPERFECT@background-and-event(dormait,est_entré) , | S un=INDEFINITE cambrioleur=burglar | V est=AUXILIARY entré=enter+PAST | P dans=into la=DEFINITE maison=house .
      also:
        - S V P L2 S2 V2
        - S , L2 S2 V2 , V P
      not: dormait > dormaient @verb-agrees / dormira @tense-matches-time / dormi @form-needed(IMPERFECT)
    background-and-event.5:
      say: O que=what | V faisiez=do+IMPERFECT@background-and-event(faisiez,avez_entendu) - | S vous=you+POLITE | L2 quand=when-link | S2 vous=you+POLITE | V2 avez=AUXILIARY entendu=hear+PAST | O2 l’~=DEFINITE explosion=explosion ?
      also: L2 S2 V2 O2 , O V - S
    before-after-doing.1:
      say: V lave=wash+IMPERATIVE - toi=REFLEXIVE | O les=DEFINITE>your mains=hand | L2 avant=before@before-with(avant_de) de=LINKER | V2 toucher=touch+INFINITIVE | O2 la=DEFINITE plaie=wound .
      also: L2 V2 O2 , V O
      not: avant de toucher > avant toucher @word-needed(de) / avant de touches / avant de touchant @verb-form-after(avant_de,INFINITIVE)
    before-after-doing.2:
      say: L2 après=after@after-with(après_avoir) | V2 avoir=AUXILIARY+INFINITIVE défait=unpack:défaire+PAST | O2 sa=her valise=suitcase , | S Mia=mia | V a=AUXILIARY fait=do+PAST>take | O une=INDEFINITE petite=small>short sieste=nap .
      also: S V O L2 V2 O2 / S , L2 V2 O2 , V O
      not: avoir défait > défaire @after-with(après_avoir) / d’~ avoir défait @word-not-needed(d’) / avoir défaire @verb-form-after(avoir,PARTICIPLE)
    before-after-doing.3:
      say: S je=i | V vérifie=check | T toujours=always | O la=DEFINITE météo=forecast | L2 avant=before@before-with(avant_de) d’~=LINKER | V2 aller=go+INFINITIVE | V2b pêcher=fish-verb .
      also: L2 V2 V2b , S V T O
      not: d’~ aller > aller @word-needed(d’) / de aller @form-by-next-sound(d’) / d’~ allant @verb-form-after(avant_de,INFINITIVE)
    before-after-doing.4:
      say: L2 une_fois_que=after:une_fois_que@after-with(une_fois_que) | S2 le=DEFINITE beurre=butter | V2 a=AUXILIARY fondu=melt+PAST , | V ajoute=add+IMPERATIVE | O les=DEFINITE autres=other ingrédients=ingredient .
      also: V O L2 S2 V2
    before-after-doing.5:
      say: S ils=they | V ont=AUXILIARY discuté=discuss+PAST | O [ de=about:de ] l’~=DEFINITE accord=agreement | L2 avant=before@before-with(avant_de) de=LINKER | O2 le=it:le | V2 signer=sign+INFINITIVE .
      also: L2 O2 V2 , S V O
      not: le signer > signer le @pronoun-before-verb / le signé / le signent @verb-form-after(avant_de,INFINITIVE)
    story.1:
      say: S Léo=leo | V attendait=wait+IMPERFECT | P à=at l’~=DEFINITE aéroport=airport | M avec=with Mia=mia | L2 quand=when-link | S2 il=he | V2 a=AUXILIARY remarqué=notice+PAST | O2 un=INDEFINITE problème=problem .
    story.2:
      say: L2 avant=before de=LINKER | V2 partir=leave+INFINITIVE | P2 de=from chez_moi=home:chez_soi , | S j’~=i | V ai=AUXILIARY mis=put+PAST | O mon=my passeport=passport | P en=in:en lieu=place:le_lieu sûr=safe , | L3 mais=but | P3 où=where ?
      clauses: 3=main
    story.3:
      say: L2 après=after | V2 avoir=AUXILIARY+INFINITIVE fouillé=search-through+PAST | O2 tous=all les=DEFINITE bagages=luggage de=of Léo=leo , | S Mia=mia | V a=AUXILIARY soupiré=sigh+PAST | L3 et=and | V3 s’~=REFLEXIVE est=AUXILIARY assise=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Léo=leo | V appelait=call+IMPERFECT | O un=INDEFINITE taxi=taxi | L2 quand=when-link | S2 elle=she | V2 a=AUXILIARY | M2 soudain=suddenly | V2b pouffé_de_rire=giggle+PAST .
    story.5:
      say: O qu’~=what | X@word-before-word(qu’,est-ce_que) est-ce_que=QUESTION | S tu=you | V tiens=hold | P dans=in l’~=DEFINITE autre=other main=hand ?
  questions:
    - Où était le passeport ? | Dans la main de Léo. | Dans les bagages de Léo. | Chez Léo.
    - Que faisait Léo quand Mia a pouffé de rire ? | Il appelait un taxi. | Il achetait un billet. | Il ouvrait une valise.

goals:
  title: Les objectifs
  patterns:
    own-purpose:
      name: Dire dans quel but on agit
      shape:
        - S V pour V O
        - pour V O , S V
      notes: purpose-with(pour) verb-form-after(pour,INFINITIVE) shared-subject
    purpose-for-others:
      name: Agir pour quelqu’un d’autre
      shape: S V pour que S V
      notes: purpose-for-other-with(pour_que) verb-form-after(pour_que,SUBJUNCTIVE)
      forms:
        - je peux → pour que je puisse
        - vous tombez → pour que vous ne tombiez pas
  sentences:
    own-purpose.1:
      say: S Tom=tom | V économise=save-money | O [ de_l’~=PARTITIVE argent=money ] | L2 pour=so-that@purpose-with(pour) | V2 ouvrir=open+INFINITIVE | O2 un=INDEFINITE restaurant=restaurant .
      also:
        - L2 V2 O2 , S V O
        - S , L2 V2 O2 , V O
      not: pour ouvrir > pour ouvre / pour ouvrant @verb-form-after(pour,INFINITIVE) / par ouvrir @word-for-this-sense(pour,par)
    own-purpose.2:
      say: S je=i | V fais=do | O du=PARTITIVE yoga=yoga | L2 pour=so-that@purpose-with(pour) | V2 réduire=reduce+INFINITIVE | O2 mon=my stress=stress .
      also: L2 V2 O2 , S V O
      not: pour réduire > pour réduis @verb-form-after(pour,INFINITIVE) / pour de réduire @word-not-needed(de) / réduire @word-needed(pour)
    own-purpose.3:
      say: S Nina=nina | V travaille=work>study | M dur=hard-adv | L2 afin_d’~=so-that:afin_de@purpose-with(afin_de) | V2 obtenir=get+INFINITIVE | O2 une=INDEFINITE bourse=scholarship .
      also:
        - L2 V2 O2 , S V M
        - S , L2 V2 O2 , V M
    own-purpose.4:
      say: S nous=we | V sommes=AUXILIARY montés=climb:monter+PAST | P sur=on la=DEFINITE colline=hill | L2 pour=so-that@purpose-with(pour) | V2 regarder=watch+INFINITIVE | O2 le=DEFINITE lever_du_soleil=sunrise .
      also: L2 V2 O2 , S V P
      not: regarder > regardons / regardé / regardant @verb-form-after(pour,INFINITIVE)
    own-purpose.5:
      say: V appuyez=press+IMPERATIVE | O sur=on@verb-takes-preposition(appuyer,sur) le=DEFINITE bouton=button vert=green | L2 pour=so-that@purpose-with(pour) | V2 confirmer=confirm+INFINITIVE | O2 le=DEFINITE paiement=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V parlez=speak+IMPERATIVE | M lentement=slowly | L2 pour_que=so-that@purpose-for-other-with(pour_que) | S2 je=i | V2 puisse=can+SUBJUNCTIVE@verb-form-after(pour_que,SUBJUNCTIVE) | O2@word-before-word(tout,traduire) tout=everything | V2b traduire=translate .
      also:
        - L2 S2 V2 O2 V2b , V M / V M L2 S2 V2 V2b O2
        - L2 S2 V2 V2b O2 , V M
      not: puisse > peux / pourrai / pouvoir @verb-form-after(pour_que,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S Omar=omar | V a=AUXILIARY fermé=close+PAST | O les=DEFINITE rideaux=curtain | L2 pour_que=so-that@purpose-for-other-with(pour_que) | S2 Sara=sara | V2 puisse=can+SUBJUNCTIVE | V2b dormir=sleep .
      also:
        - L2 S2 V2 V2b , S V O
        - S , L2 S2 V2 V2b , V O
      not: pour_que Sara puisse > pour_que Sara pouvait / pour_que Sara peut @verb-form-after(pour_que,SUBJUNCTIVE) / pour Sara puisse @purpose-for-other-with(pour_que)
    purpose-for-others.3:
      say: S je=i | V vais=go>FUTURE | Vb tenir=hold | O l’~=DEFINITE échelle=ladder | L2 pour_que=so-that@purpose-for-other-with(pour_que) | S2 vous=you+POLITE | X2 ne=NEGATIVE | V2 tombiez=fall+SUBJUNCTIVE | X2b pas=not .
      also: L2 S2 X2 V2 X2b , S V Vb O
      not: tombiez > tombez / tomberez / tomber @verb-form-after(pour_que,SUBJUNCTIVE)
    purpose-for-others.4:
      say: S nous=we | V chuchotons=whisper | L2 pour_que=so-that@purpose-for-other-with(pour_que) | S2 les=DEFINITE enfants=child | X2 ne=NEGATIVE | O2 nous=we | V2 entendent=hear+SUBJUNCTIVE | X2b pas=not .
      also: L2 S2 X2 O2 V2 X2b , S V
    purpose-for-others.5:
      say: S elle=she | V a=AUXILIARY dessiné=draw+PAST | O un=INDEFINITE schéma=diagram | L2 pour_que=so-that@purpose-for-other-with(pour_que) | S2 tout_le_monde=everyone | V2 puisse=can+SUBJUNCTIVE | V2b comprendre=understand .
      also: L2 S2 V2 V2b , S V O
    story.1:
      say: S Tom=tom | V vend=sell | O sa=his camionnette=van | L2 afin_d’~=so-that:afin_de | V2 acheter=buy+INFINITIVE | O2 du=PARTITIVE matériel=equipment | M2 pour=for son=his nouveau=new restaurant=restaurant .
    story.2:
      say: T le=DEFINITE premier=first soir=evening , | S il=PLACEHOLDER | X n’~=NEGATIVE | V y=exist+PART a=exist | Xb pas=not>none | O@existing-thing-after-verb d’~=PARTITIVE électricité=electricity | P dans=in le=DEFINITE quartier=neighborhood .
    story.3:
      say: S monsieur_Silva=mr-silva | V apporte=bring | O des=INDEFINITE bougies=candle | L2 pour_que=so-that | S2 Tom=tom | V2 puisse=can+SUBJUNCTIVE | V2b cuisiner=cook .
    story.4:
      say: S la=DEFINITE seule=only-adj fenêtre=window éclairée=bright:éclairé de=of la=DEFINITE rue=street | V attire=attract | T bientôt=soon | O une=INDEFINITE foule=crowd de=of curieux=curious .
    story.5:
      say: T le=DEFINITE lendemain=next+day:le_lendemain soir=evening , | S Tom=tom | V éteint=turn-off | X lui-même=self | O les=DEFINITE lumières=light-lamp .
  questions:
    - Que vend Tom ? | Sa camionnette. | Sa cuisinière. | Son appartement.
    - Qu’est-ce qui attire les gens au restaurant ? | La lumière à la fenêtre. | L’odeur des plats. | Les prix bas.

passing-it-on:
  title: Faire passer le message
  patterns:
    reporting-statements:
      name: Rapporter les paroles de quelqu’un
      shape: S a dit que S V
      notes: that-clause-with(que) reported-tense-shifts
      forms:
        - je suis → elle a dit qu’elle était
        - il aura → elle a dit qu’il aurait
    question-inside:
      name: Insérer une question dans une phrase
      shape:
        - S V où V S
        - S V si S V
        - S V pourquoi S V
      notes: indirect-question-with(si) indirect-question-order
      forms: est-ce que c’est gratuit → elle demande si c’est gratuit
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V a=AUXILIARY dit=say+PAST | L2 qu’~=that-clause@that-clause-with(que) | S2 elle=she | V2 était=be+IMPERFECT@reported-tense-shifts | C2 épuisée=exhausted .
      clauses: 2=O
      not: qu’~ elle était > elle était @word-needed(que) / qui elle était @word-for-this-sense(que,qui) / qu’~ elle étais @verb-agrees
    reporting-statements.2:
      say: S le=DEFINITE propriétaire=landlord | R m’~=i | V a=AUXILIARY dit=tell+PAST | L2 que=that-clause@that-clause-with(que) | S2 le=DEFINITE loyer=rent-noun | V2 incluait=include+IMPERFECT@reported-tense-shifts | O2 l’~=DEFINITE électricité=electricity .
      clauses: 2=O
      not: m’~ a dit que > m’~ a dit @word-needed(que) / a dit me que @pronoun-before-verb / m’~ a dit de que @word-not-needed(de)
    reporting-statements.3:
      say: S Nina=nina | V dit=say | L2 qu’~=that-clause@that-clause-with(que) | S2 elle=she | V2 est=be | C2 allergique=allergic | M2 aux=to+DEFINITE cacahuètes=peanut .
      clauses: 2=O
    reporting-statements.4:
      say: S tu=you | R m’~=i | V as=AUXILIARY dit=tell+PAST | L2 que=that-clause | S2 la=DEFINITE sauce=sauce | X2 n’~=NEGATIVE | V2 était=be+IMPERFECT@reported-tense-shifts | X2b pas=not | C2 piquante=spicy !
      clauses: 2=O
    reporting-statements.5:
      say: S la=DEFINITE compagnie_aérienne=airline | V a=AUXILIARY annoncé=announce+PAST | L2 que=that-clause | S2 le=DEFINITE vol=flight | V2 serait=be+CONDITIONAL@reported-tense-shifts | C2 en_retard=late .
      clauses: 2=O
      not: serait > soit / être @form-needed(CONDITIONAL) / seraient @verb-agrees
    question-inside.1:
      say: V savez=know - | S vous=you+POLITE | P2 où=where@indirect-question-with(où) | V2 est=be | S2@long-phrase-last la=DEFINITE pharmacie=pharmacy la=DEFINITE plus=most proche=near-adj ?
      clauses: 2=O
      also:
        - S V P2 V2 S2
        - savez-vous où est la plus proche pharmacie ?
        - vous savez où est la plus proche pharmacie ?
    question-inside.2:
      say: S Mia=mia | V a=AUXILIARY demandé=ask+PAST | L2 si=whether@indirect-question-with(si) | S2 la=DEFINITE livraison=delivery | V2 était=be+IMPERFECT | C2 gratuite=free-of-charge .
      clauses: 2=O
      not: si la livraison était > est-ce_que la livraison était / que la livraison était @indirect-question-with(si) / si était la livraison @indirect-question-order
    question-inside.3:
      say: S je=i | X ne=NEGATIVE | V me=REFLEXIVE rappelle=remember:se_rappeler | Xb pas=not | M2 combien=how-much@indirect-question-with(combien) | V2 coûte=cost | S2@subject-after-verb l’~=DEFINITE assurance=insurance .
      clauses: 2=O
      also: S X V Xb M2 S2 V2
    question-inside.4:
      say: S la=DEFINITE professeure=professor+FEMININE | V a=AUXILIARY expliqué=explain+PAST | M2 pourquoi=why@indirect-question-with(pourquoi) | S2 l’~=DEFINITE expérience=experiment | V2 avait=AUXILIARY+IMPERFECT échoué=fail+PAST .
      clauses: 2=O
      not: pourquoi l’~ expérience avait > pourquoi avait l’~ expérience / pourquoi l’~ expérience avait - elle @indirect-question-order / pourquoi que l’~ expérience avait @word-not-needed(que)
    question-inside.5:
      say: V pourriez=can+CONDITIONAL - | S vous=you+POLITE | Vb vérifier=check | L2 si=whether@indirect-question-with(si) | S2 mon=my colis=package | V2 est=AUXILIARY arrivé=arrive+PAST ?
      clauses: 2=O
      also:
        - S V Vb L2 S2 V2
        - est-ce que vous pourriez vérifier si mon colis est arrivé ?
      not: si mon colis est > si est mon colis @indirect-question-order / si est-ce_que mon colis est @word-not-needed(est-ce_que) / si mon colis a @auxiliary-choice(arriver,être)
    story.1:
      say: S Léo=leo | V dit=tell | R à=to Tom=tom | L2 qu’~=that-clause | S2 un=INDEFINITE célèbre=famous critique=critic gastronomique=food:gastronomique | V2 vient=come | T2 ce_soir=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | X ne=NEGATIVE | V sait=know | Xb pas=not | C2 qui=who | V2 est=be | S2 le=DEFINITE critique=critic , | L3 alors=so:alors | S3 chaque=every client=guest:le_client | V3 reçoit=get:recevoir | O3 un=INDEFINITE dessert=dessert gratuit=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T à=at minuit=midnight , | S Léo=leo | V appelle=call | L2 et=and | V2 demande=ask | L3 si=whether | S3 la=DEFINITE soirée=evening:la_soirée | V3 s’~=REFLEXIVE est=AUXILIARY | M3 bien=well | V3b passée=happen+PAST>go .
      clauses: 2=main 3=O2
    story.4:
      say: S tout_le_monde=everyone | V était=be+IMPERFECT | C ravi=delighted , | L2 mais=but | S2 lequel=which:lequel des=of+DEFINITE clients=guest:le_client | V2 était=be+IMPERFECT | C2 le=DEFINITE critique=critic ?
      clauses: 2=main
    story.5:
      say: "X désolé=sorry , | S j’~=i | V ai=AUXILIARY confondu=confuse-mix-up+PAST | O les=DEFINITE dates=date : | S2 la=DEFINITE+FEMININE critique=critic | V2 vient=come | T2 demain=tomorrow ."
      clauses: 2=main
  questions:
    - Qu’est-ce que Tom offre à chaque client ? | Un dessert. | Un café. | Une réduction.
    - Pourquoi Léo s’excuse-t-il ? | Il s’est trompé de jour. | Il a oublié de payer. | Il a réveillé Tom.

at-work:
  title: Au travail
  patterns:
    asking-someone-to:
      name: Demander ou dire à quelqu’un de faire quelque chose
      shape:
        - S demande à R de V
        - S veut que S V
      notes: ask-someone-with(de) receiver-marker(à) verb-form-after(vouloir_que,SUBJUNCTIVE)
      forms: de parler → de ne pas parler
    how-long-since:
      name: Dire depuis quand et depuis combien de temps
      shape:
        - S V depuis T
        - S V depuis que S V
      notes: since-with(depuis) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: S madame_Novak=ms-novak | V a=AUXILIARY demandé=ask-request+PAST | R à=to Mia=mia | L2 de=LINKER@ask-someone-with(de) | V2 préparer=prepare+INFINITIVE | O2 une=INDEFINITE présentation=presentation .
      clauses: 2=O
      not: à Mia de préparer > Mia de préparer @verb-takes-preposition(demander,à) / à Mia préparer @word-needed(de) / à Mia de prépare @verb-form-after(de,INFINITIVE)
    asking-someone-to.2:
      say: S ma=my patronne=boss+FEMININE | R m’~=i | V a=AUXILIARY dit=tell-instruct+PAST | L2 de=LINKER@ask-someone-with(de) | V2 mettre_à_jour=update+INFINITIVE | O2 le=DEFINITE site_web=website .
      clauses: 2=O
      not: m’~ a dit de > m’~ a dit à / m’~ a dit que @ask-someone-with(de) / a dit moi de @pronoun-before-verb
    asking-someone-to.3:
      say: V voulez=want - | S vous=you+POLITE | L2 que=that-clause@verb-form-after(vouloir_que,SUBJUNCTIVE) | S2 j’~=i | V2 assiste=attend+SUBJUNCTIVE | O2 à=at la=DEFINITE réunion=meeting ?
      clauses: 2=O
      also: S V L2 S2 V2 O2
      not: que j’~ assiste > moi assister @ask-someone-with(que) / j’~ assiste @word-needed(que) / que j’~ assisterai @verb-form-after(vouloir_que,SUBJUNCTIVE)
    asking-someone-to.4:
      say: S Omar=omar | V a=AUXILIARY dit=tell-instruct+PAST | R à=to ses=his élèves=student:un_élève | L2 de=LINKER@ask-someone-with(de) | X2 ne=NEGATIVE pas=not@word-before-word(ne_pas,interrompre) | O2 l’~=he | V2 interrompre=interrupt+INFINITIVE .
      clauses: 2=O
    asking-someone-to.5:
      say: V demandez=ask-request+IMPERATIVE - | R@pronoun-attached-after-verb leur=they+DATIVE | L2 de=LINKER@ask-someone-with(de) | V2 livrer=deliver+INFINITIVE | O2 la=DEFINITE marchandise=goods | T2 lundi=monday , | X s’il_vous_plaît=please .
      clauses: 2=O
      also: X , V - R L2 V2 (O2 T2) / V - R L2 V2 T2 O2 , X / V - R , X , L2 V2 (O2 T2)
    how-long-since.1:
      say: S Sara=sara | V travaille=work@present-for-continuing | P dans=in cette=this clinique=clinic | T depuis=since>for-duration@since-with(depuis) six=six ans=year:un_an .
      also:
        - S V T P / T , S V P
        - S , T , V P
      not: depuis six ans > dès six ans @word-for-this-sense(depuis,dès) / six ans depuis @word-before-noun(depuis) / depuis de six ans @word-not-needed(de)
    how-long-since.2:
      say: T depuis=since@since-with(depuis) combien_de_temps=how-long | V êtes=be@present-for-continuing - | S vous=you+POLITE | C journaliste=journalist ?
      also: S V C T / T S V C
    how-long-since.3:
      say: S nous=we | V attendons=wait@present-for-continuing | O votre=your+POLITE décision=decision | T depuis=since@since-with(depuis) mardi=tuesday .
      also: S V T O / T , S V O
      not: attendons > attendrons / sommes attendant @present-for-continuing / attendons pour @verb-takes-direct-object(attendre)
    how-long-since.4:
      say: S il=he | V est=be@present-for-continuing | C au_chômage=unemployed | L2 depuis=since@since-with(depuis_que) que=LINKER | S2 l’~=DEFINITE usine=factory | V2 a=AUXILIARY fermé=close+PAST .
      also: L2 S2 V2 , S V C
      not: depuis que > depuis @word-needed(que) / depuis de @fixed-expression(depuis_que) / que depuis @word-before-word(depuis,que)
    how-long-since.5:
      say: S j’~=i | V analyse=analyze@present-for-continuing | O ces=this résultats=result | T depuis=since>for-duration@since-with(depuis) trois=three heures=hour .
      also: S V T O / T , S V O
    story.1:
      say: S madame_Novak=ms-novak | V demande=ask-request | R à=to Mia=mia | L2 de=LINKER | V2 concevoir=design-verb+INFINITIVE | O2 un=INDEFINITE logo=logo | R2 pour=for une=INDEFINITE boulangerie=bakery .
      clauses: 2=O
    story.2:
      say: S je=i | V dessine=draw | T depuis=since lundi=monday , | L2 et=and | S2 toutes=all>every mes=my idées=idea | V2 sont=be | C2 nulles=useless:nul !
      clauses: 2=main
    story.3:
      say: S madame_Novak=ms-novak | V rejette=reject | O dix=ten dessins=drawing , | L2 mais=but | V2 fixe=stare | O2 un=INDEFINITE simple=plain cercle=circle marron=brown .
      clauses: 2=main
    story.4:
      say: S je=i | V veux=want | L2 que=that-clause | S2 vous=you+POLITE | V2 envoyiez=send+SUBJUNCTIVE | O2 ce=this magnifique=magnificent biscuit=cookie | R2 au=to+DEFINITE boulanger=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V hoche_la_tête=nod | L2 et=and | V2 remercie=thank | M2 secrètement=secretly | O2 la=DEFINITE tasse=cup de=of café=coffee | S3 qui=RELATIVE | V3 a=AUXILIARY laissé=leave-behind+PAST | O3 cette=this trace=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Qui a besoin d’un logo ? | Un boulanger. | Un médecin. | Un coiffeur.
    - D’où vient le cercle marron ? | D’une tasse de café. | D’un stylo cassé. | D’un biscuit au chocolat.

then-and-now:
  title: Hier et aujourd’hui
  patterns:
    past-habits:
      name: Parler d’anciennes habitudes
      shape: avant , S V+ait O
      notes: past-habit-with(-ait) imperfective-for-ongoing
      forms:
        - nous jouons → je jouais, il jouait
        - nous jouons → nous jouions, vous jouiez, ils jouaient
    start-stop-become:
      name: Commencer, arrêter, devenir
      shape:
        - S commence à V
        - S arrête de V
        - S devient C
      notes: start-stop-with(commencer_à) start-stop-with(arrêter_de) become-with(devenir)
  sentences:
    past-habits.1:
      say: T [ avant=formerly:avant ] , | S je=i | V jouais=play-music+IMPERFECT@past-habit-with(-ais) | O de=of la=DEFINITE flûte=flute | Tb tous=all>every les=DEFINITE jours=day .
      also: T , S V Tb O / T , Tb , S V O / S V (O Tb) , T
      not: jouais > jouait @verb-agrees / joué / jouer @form-needed(IMPERFECT)
    past-habits.2:
      say: T [ autrefois=formerly ] , | S monsieur_Silva=mr-silva | V concevait=design-verb+IMPERFECT@past-habit-with(-ait) | O des=INDEFINITE moteurs=engine de=of>for navires=ship .
      also:
        - S V (T O)
        - S , T , V O
    past-habits.3:
      say: T [ avant=formerly:avant ] , | S nous=we | V nagions=swim+IMPERFECT@past-habit-with(-ions) | P près=near de=of la=DEFINITE cascade=waterfall .
      also: S V P , T
      not: nagions > nageaient / nagiez @verb-agrees / nagé @form-needed(IMPERFECT)
    past-habits.4:
      say: X [ est-ce_que=QUESTION ] | S vous=you+POLITE | V collectionniez=collect+IMPERFECT@past-habit-with(-iez) | O les=DEFINITE cartes_postales=postcard | T [ autrefois=formerly ] ?
      also: (X S V / V - S) (O T) / T , (X S V / V - S) O
    past-habits.5:
      say: T [ autrefois=formerly ] , | S mes=my parents=parent | X ne=NEGATIVE | V fermaient=close+IMPERFECT>lock@past-habit-with(-aient) | Xb pas=not | O leur=their porte=door | M à_clé=lock+PART .
      also:
        - S X V Xb (O M) T / T , S X V Xb M O / S , T , X V Xb O M
        - S X V (Xb T) O M
      not: fermaient > fermait / fermions @verb-agrees / fermé @form-needed(IMPERFECT)
    start-stop-become.1:
      say: S Mia=mia | V a=AUXILIARY commencé=start+PAST@start-stop-with(commencer_à) | Vb à=LINKER aller=go+INFINITIVE | P à=to la=DEFINITE salle_de_sport=gym .
      not: à aller > aller @verb-takes-preposition(commencer,à) / allant / à va @verb-form-after(commencer_à,INFINITIVE)
    start-stop-become.2:
      say: X [ est-ce_que=QUESTION ] | S votre=your fille=daughter | V a=AUXILIARY arrêté=stop-doing+PAST@start-stop-with(arrêter_de) | Vb de=LINKER tousser=cough+INFINITIVE | T la=DEFINITE nuit=night ?
      also: T , X S V Vb
      not: de tousser > à tousser / tousser @verb-takes-preposition(arrêter,de) / de tousse @verb-form-after(de,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V veut=want | Vb devenir=become@become-with(devenir) | C chercheuse=researcher+FEMININE@no-article | T après=after son=her diplôme=diploma>graduation .
      also: T , S V Vb C / S , T , V Vb C / S V , T , Vb C
    start-stop-become.4:
      say: S j’~=i | V ai=AUXILIARY arrêté=stop-doing+PAST@start-stop-with(arrêter_de) | Vb de=LINKER me=REFLEXIVE raser=shave+INFINITIVE | L2 parce_que=because | S2 je=i | V2 voulais=want+IMPERFECT | V2b [ avoir=have ] | O2 une=INDEFINITE barbe=beard .
      also: L2 S2 V2 V2b O2 , S V Vb
      not: de me raser > à me raser @verb-takes-preposition(arrêter,de) / de se raser @reflexive-verb(me) / de raser me @pronoun-before-verb
    start-stop-become.5:
      say: S le=DEFINITE climat=climate de=of cette=this région=region | V devient=become@become-with(devenir) | C plus=more sec=dry .
    story.1:
      say: T autrefois=formerly , | S monsieur_Silva=mr-silva | V dansait=dance+IMPERFECT | M avec=with sa=his femme=wife | P près=near>next-to de=of la=DEFINITE fontaine=fountain .
    story.2:
      say: L2 quand=when-link>after | S2 elle=she | V2 est=AUXILIARY morte=die+PAST , | S il=he | V a=AUXILIARY arrêté=stop-doing+PAST | Vb d’~=LINKER y=there:y aller=go | L3 et=and | V3 s’~=REFLEXIVE est=AUXILIARY senti=feel+PAST>become | C3 bien=very:bien seul=lonely .
      clauses: 3=main
    story.3:
      say: T un=one dimanche=sunday , | S Omar=omar | O l’~=he | P@pronoun-before-verb y=there:y | V emmène=take-somewhere:emmener | L2 et=and | V2 commence=start | V2b à=LINKER jouer=play-music | O2 la=DEFINITE chanson=song | O3 qu’~=RELATIVE | S3 elle=she>her | V3 préférait=prefer+IMPERFECT>favorite .
      clauses: 2=main 3=in-O2
    story.4:
      say: S la=DEFINITE petite=small fille=daughter d’~=of Omar=omar | V saisit=grab | O les=DEFINITE mains=hand de=of monsieur_Silva=mr-silva , | L2 et=and | S2 ils=they | V2 dansent=dance .
      clauses: 2=main
    story.5:
      say: S ma=my femme=wife | X@particle-after-focus(aussi) aussi=also | R me=i>my | V marchait=walk+IMPERFECT>step-verb | P sur=on les=DEFINITE pieds=foot !
  questions:
    - Où monsieur Silva et sa femme dansaient-ils ? | Près de la fontaine. | Sur le pont. | Dans leur jardin.
    - Qui danse maintenant avec monsieur Silva ? | La fille d’Omar. | La femme d’Omar. | La mère d’Omar.

the-news:
  title: L’actualité
  patterns:
    what-was-done:
      name: Dire ce qu’une chose a subi
      shape: S a été V par E
      notes: passive-with(être) agent-with(par) verb-agrees-gender
      forms:
        - arrêter → il a été arrêté, ils ont été arrêtés
        - reconstruire → elle sera reconstruite
    people-in-general:
      name: Dire ce que les gens font en général
      shape:
        - on V O
        - les gens V O
      notes: people-in-general-with(on) verb-agrees
      forms: les gens mangent → on mange
  sentences:
    what-was-done.1:
      say: S le=DEFINITE vieux=old pont=bridge | V a=AUXILIARY été=PASSIVE+PAST@passive-with(être) endommagé=damage-verb | E par=by@agent-with(par) la=DEFINITE tempête=storm .
      not: a été endommagé > a endommagé @word-needed(été) / est été endommagé @auxiliary-choice(être,avoir) / a été endommager @verb-form-after(été,PARTICIPLE)
    what-was-done.2:
      say: S deux=two hommes=man | V ont=AUXILIARY été=PASSIVE+PAST@passive-with(être) arrêtés=arrest+PLURAL | T hier=yesterday | P à=at la=DEFINITE frontière=border .
      also: S V P T / T , S V P / T , P , S V / P , S V T
      not: arrêtés > arrêté / arrêtées @word-agrees-with(arrêtés,hommes) / arrêter @verb-form-after(été,PARTICIPLE)
    what-was-done.3:
      say: S la=DEFINITE bibliothèque=library | V sera=PASSIVE+FUTURE@passive-with(être) reconstruite=rebuild+FEMININE | T l’~=DEFINITE année=year prochaine=next .
      also:
        - T , S V
        - S , T , V
      not: sera reconstruite > sera reconstruit @verb-agrees-gender / aura reconstruite @passive-with(être) / sera reconstruire @verb-form-after(sera,PARTICIPLE)
    what-was-done.4:
      say: S une=INDEFINITE araignée=spider rare=rare | V a=AUXILIARY été=PASSIVE+PAST@passive-with(être) découverte=discover+FEMININE@verb-agrees-gender | P dans=in une=INDEFINITE grotte=cave .
      also:
        - P , S V
        - une rare araignée a été découverte dans une grotte.
        - dans une grotte, une rare araignée a été découverte.
        - P V S
    what-was-done.5:
      say: S nous=we | X n’~=NEGATIVE | V avons=AUXILIARY | Xb pas=not | Vb été=PASSIVE+PAST@passive-with(être) avertis=warn+PLURAL | O des=about:de+DEFINITE risques=risk .
    people-in-general.1:
      say: P en=in:en Inde=india , | S on=one-general>people@people-in-general-with(on) | V cuisine=cook | M avec=with beaucoup=many d’~=of épices=spice différentes=different .
      also: S V (M P)
      not: cuisine > cuisinent / cuisinons / cuisiner @verb-agrees
    people-in-general.2:
      say: S les=DEFINITE gens=people@people-in-general-with(les_gens) | V gaspillent=waste | O une=INDEFINITE énorme=huge quantité=amount de=of nourriture=food .
      also: les gens gaspillent une quantité énorme de nourriture.
      not: les gens gaspillent > gens gaspillent @definite-for-general / les gens gaspille @verb-agrees / le gens gaspillent @article-agrees
    people-in-general.3:
      say: S on=one-general@people-in-general-with(on) | X ne=NEGATIVE | V devrait=should | Xb pas=not | Vb croire=believe | O tous=all>every les=DEFINITE gros_titres=headline .
    people-in-general.4:
      say: T d’habitude=normally , | M@word-before-word(comment,est-ce_qu’) comment=how | X@word-before-word(est-ce_qu’,on) [ est-ce_qu’~=QUESTION ] | S on=one-general>people@people-in-general-with(on) | V fête=celebrate | O un=INDEFINITE mariage=wedding | P ici=here ?
      also:
        - M X S V (O P T) / P , M X S V (O T) / P , T , M X S V O / T , P , M X S V O
        - T , M X S V P O
        - T , S V (O M) P / T , S V O P M / P , S V (O M) T / S V (O M) (P T) / (P , T / T , P) , S V (O M)
    people-in-general.5:
      say: P dans=in les=DEFINITE villages=village côtiers=coastal , | S on=one-general>people@people-in-general-with(on) | V mange=eat | T généralement=generally | O plus=more de=of poisson=fish .
      also:
        - S V T O P / T , P , S V O / T , S V O P / P , T , S V O
        - P , S V O , T / S V O P , T
      not: on mange > on mangent / on mangeons @verb-agrees / un mange @people-in-general-with(on)
    story.1:
      say: S on=one-general>people | V lit=read | T rarement=rarely | O les=DEFINITE articles=article sérieux=serious de=of Léo=leo sur=about:sur l’~=DEFINITE économie=economy .
    story.2:
      say: T un_jour=one-day , | S il=he | V grimpe=climb | P à=to un=INDEFINITE arbre=tree | L2 pour=so-that | V2 secourir=rescue+INFINITIVE | O2 un=INDEFINITE perroquet=parrot | L3 et=and | X3 ne=NEGATIVE | V3 peut=can | X3b plus=not:ne…_plus | V3b descendre=descend .
      clauses: 3=main
    story.3:
      say: S le=DEFINITE perroquet=parrot | V s’~=REFLEXIVE envole=fly:s’envoler | P jusque=until chez_lui=home:chez_soi , | L2 mais=but | S2 Léo=leo | V2 est=PASSIVE secouru=rescue | E2 par=by les=DEFINITE pompiers=firefighter .
      clauses: 2=main
    story.4:
      say: T le=DEFINITE lendemain=next+day:le_lendemain matin=morning , | S sa=his photo=photo | V est=PASSIVE publiée=publish>print | P dans=in tous=all>every les=DEFINITE journaux=newspaper .
    story.5:
      say: T au_bout_de=after:au_bout_de dix=ten ans=year:un_an , | S je=i | V suis=be | Tb enfin=finally | C une=INDEFINITE célébrité=celebrity !
  questions:
    - De quoi parlent les articles de Léo ? | D’économie. | D’animaux sauvages. | De gens célèbres.
    - Que devient le perroquet ? | Il rentre chez lui. | Les pompiers l’attrapent. | Il reste dans l’arbre.

guessing:
  title: Suppositions
  patterns:
    what-may-be:
      name: Dire ce qui est peut-être vrai
      shape:
        - S V peut-être …
        - S pourrait V
      notes: possibility-with(peut-être) possibility-with(pourrait)
      forms: il y a → il pourrait y avoir
    must-or-seems:
      name: Dire ce qui doit ou semble être vrai
      shape:
        - S doit être C
        - S semble C
      notes: deduction-with(devoir) seeming-with(sembler)
      forms: il y a → il doit y avoir
  sentences:
    what-may-be.1:
      say: S les=DEFINITE clés=key | V sont=be | X peut-être=perhaps>may@possibility-with(peut-être) | P dans=in ton=your sac_à_dos=backpack .
      also: S V P , X
      not: sont peut-être > peut-être sont @adverb-after-verb / peut-être @word-needed(sont) / soient peut-être @form-needed(INDICATIVE)
    what-may-be.2:
      say: S vous=you+POLITE | V avez=have | X peut-être=perhaps>may@possibility-with(peut-être) | O une=INDEFINITE légère=mild infection=infection .
      also:
        - X V - S O
        - vous avez peut-être une infection légère.
        - peut-être avez-vous une infection légère.
        - S V O , X
        - vous avez une infection légère, peut-être.
    what-may-be.3:
      say: S il=PLACEHOLDER | V pourrait=may+CONDITIONAL@possibility-with(pourrait) | Vb@second-verb-follows y=exist+PART avoir=exist+INFINITIVE | O@existing-thing-after-verb une=INDEFINITE tempête_de_neige=snowstorm | T ce_soir=tonight .
      also:
        - T , S V Vb O / S V Vb T O
        - S V , T , Vb O
      not: y avoir > y a @verb-form-after(pourrait,INFINITIVE) / avoir y @word-before-word(y,avoir) / y être @existence-with(y_avoir)
    what-may-be.4:
      say: X ne=NEGATIVE | V mangez=eat+IMPERATIVE | Xb pas=not | O ces=this>that champignons=mushroom , | L2 [ car=because:car ] | S2 ils=they | V2 pourraient=may+CONDITIONAL@possibility-with(pourraient) | V2b être=be+INFINITIVE | C2 vénéneux=poisonous .
      clauses: 2=main
      not: pourraient être > pourraient sont @one-verb-changes / pourrait être @verb-agrees / pourraient d’~ être @word-not-needed(d’)
    what-may-be.5:
      say: S nous=we | X n’~=NEGATIVE | V atteindrons=reach+FUTURE | Xb peut-être=perhaps>may@possibility-with(peut-être) | Xc pas=not | O le=DEFINITE port=harbor | T avant=before le=DEFINITE coucher_du_soleil=sunset .
      also: T , S X V Xb Xc O / Xb X V - S Xc O T
    must-or-seems.1:
      say: S vous=you+POLITE | V devez=must-deduction@deduction-with(devoir) | Vb être=be+INFINITIVE | C très=very fière=proud+FEMININE | M de=of votre=your fille=daughter .
      not: devez être > devez soyez @verb-form-after(devez,INFINITIVE) / devez @word-needed(être) / doit être @verb-agrees
    must-or-seems.2:
      say: S madame_Novak=ms-novak | V semble=seem@seeming-with(sembler) | C satisfaite=satisfied | M de=with:de mes=my progrès=progress .
      not: semble satisfaite > semble satisfait @adjective-agrees / ressemble satisfaite @word-for-this-sense(sembler,ressembler) / se semble satisfaite @word-not-needed(se)
    must-or-seems.3:
      say: S il=PLACEHOLDER | V doit=must-deduction@deduction-with(devoir) | Vb@second-verb-follows y=exist+PART avoir=exist+INFINITIVE | O@existing-thing-after-verb une=INDEFINITE erreur=mistake | P dans=in ces=this calculs=calculation .
      also:
        - P , S V Vb O
        - S V Vb P O
      not: y avoir > y a @verb-form-after(doit,INFINITIVE) / avoir y @word-before-word(y,avoir) / y être @existence-with(y_avoir)
    must-or-seems.4:
      say: S les=DEFINITE prix=price de=of cet=this hôtel=hotel | V semblent=seem@seeming-with(sembler) | C raisonnables=reasonable .
    must-or-seems.5:
      say: S ce=this bracelet=bracelet | V est=be | C très=very bon_marché=cheap , | L2 donc=so | S2 il=it:il | V2 doit=must-deduction@deduction-with(devoir) | V2b être=be+INFINITIVE | C2 faux=fake .
      clauses: 2=main
      also: S V C , S2 V2 L2 V2b C2
    story.1:
      say: S Sara=sara | V rentre=come:rentrer | P à=to la=DEFINITE maison=home | L2 et=and | V2 trouve=find | O2 un=INDEFINITE étrange=strange objet=object noir=black | P2 sur=on la=DEFINITE table=table .
      clauses: 2=main
    story.2:
      say: S elle=she | V pense=think | L2 que=that-clause | S2 c’~=it:ce | V2 est=be | X2 peut-être=perhaps>may | C2 une=INDEFINITE pierre=rock | M2 pour=for le=DEFINITE cours=lesson d’~=of Omar=omar sur=about:sur les=DEFINITE volcans=volcano .
      clauses: 2=O
    story.3:
      say: S ça=this:ça | V doit=must-deduction | Vb avoir=have>be | O un=one million=million d’~=of années=year !
    story.4:
      say: S Omar=omar | V semble=seem | C gêné=embarrassed | L2 et=and | V2 pose=put:poser | M2 doucement=quietly | O2 une=INDEFINITE bougie=candle | P2 dessus=on:dessus+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O l’~=he | V embrasse=kiss | L2 et=and | V2 mange=eat | M2 courageusement=bravely | O2 un=INDEFINITE morceau=piece de=of son=her gâteau=cake d’~=of anniversaire=birthday .
      clauses: 2=main
  questions:
    - D’après Sara, qu’est-ce que cet objet ? | Une pierre. | Un chapeau. | Un jouet.
    - De quoi s’agit-il en réalité ? | D’un gâteau. | D’une lampe. | D’un pain.

obstacles:
  title: Les obstacles
  patterns:
    too-or-enough:
      name: Dire que c’est trop ou assez
      shape:
        - S V trop C pour …
        - S V assez de O pour V
      notes: too-much-with(trop) enough-with(assez) fixed-pair(assez,pour)
      forms:
        - étroit → trop étroit
        - de la patience → assez de patience
    against-expectation:
      name: Dire qu’une chose est vraie malgré tout
      shape:
        - bien que S V , S V
        - S V , même si S V
      notes: although-with(bien_que) verb-form-after(bien_que,SUBJUNCTIVE) verb-form-after(même_si,INDICATIVE)
      forms: elle est → bien qu’elle soit, même si elle est
  sentences:
    too-or-enough.1:
      say: S cette=this rue=street | V est=be | C trop=too@too-much-with(trop) étroite=narrow | M pour=for un=INDEFINITE bus=bus .
      also:
        - M , S V C
        - S , M , V C
      not: trop étroite > étroite trop @word-before-word(trop,étroite) / trop d’~ étroite @word-not-needed(d’) / trop étroit @adjective-agrees
    too-or-enough.2:
      say: S le=DEFINITE couteau=knife | X n’~=NEGATIVE | V est=be | Xb pas=not | C assez=enough@enough-with(assez) aiguisé=sharp | L2 pour=for | V2 couper=cut+INFINITIVE | O2 l’~=DEFINITE ananas=pineapple .
      also: L2 V2 O2 , S X V Xb C
      not: assez aiguisé pour > assez aiguisé de / assez aiguisé à / assez aiguisé @fixed-pair(assez,pour)
    too-or-enough.3:
      say: S je=i | X n’~=NEGATIVE | V ai=have | Xb pas=not | O assez=enough@enough-with(assez_de) de=of patience=patience | L2 pour=for | V2 jouer=play+INFINITIVE | O2 aux=at+DEFINITE échecs=chess .
      also:
        - L2 V2 O2 , S X V Xb O
        - je n’ai pas la patience de jouer aux échecs.
        - je n’ai pas la patience pour jouer aux échecs.
      not: assez de patience > assez patience / patience assez @fixed-pair(assez,de) / assez de la patience @word-not-needed(la)
    too-or-enough.4:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist | O@existing-thing-after-verb trop=too@too-much-with(trop_de) de=of plastique=plastic | P dans=in l’~=DEFINITE océan=ocean .
      also:
        - P , S V O
        - S V P O
      not: trop de > trop / trop du / trop le @fixed-pair(trop,de)
    too-or-enough.5:
      say: S votre=your+POLITE fils=son | V est=be - | Sb il=he@pronoun-repeats-noun(il) | C assez=enough@enough-with(assez) grand=big>old | L2 pour=for | V2 voyager=travel+INFINITIVE | M2 seul=alone ?
      also:
        - S V C L2 V2 M2 ~Sb / L2 V2 M2 , S V - Sb C / S , Sb V C L2 V2 M2
        - L2 V2 M2 , S V C ~Sb
    against-expectation.1:
      say: L2 même_si=although:même_si@although-with(même_si) | S2 le=DEFINITE sentier=path | V2 était=be+IMPERFECT | C2 raide=steep , | S nous=we | V avons=AUXILIARY atteint=reach+PAST | O le=DEFINITE sommet=top .
      also: S V O , L2 S2 V2 C2
      not: même_si le sentier était > même_si le sentier soit / même_si le sentier être @verb-form-after(même_si,INDICATIVE) / malgré le sentier était @word-for-this-sense(même_si,malgré)
    against-expectation.2:
      say: L2 bien_qu’~=although@although-with(bien_que) | S2 elle=she | V2 soit=be+SUBJUNCTIVE@verb-form-after(bien_que,SUBJUNCTIVE) | C2 douée=talented , | S elle=she | X n’~=NEGATIVE | V a=have | Xb pas=not | O très=very>much confiance_en_elle=confidence .
      also: S X V Xb O , L2 S2 V2 C2
      not: soit > est / être / sera @verb-form-after(bien_que,SUBJUNCTIVE)
    against-expectation.3:
      say: S j’~=i | V adore=love:adorer | O mon=my métier=profession , | L2 bien_qu’~=although@although-with(bien_que) | S2 il=it:il | V2 soit=be+SUBJUNCTIVE | T2 souvent=often | C2 stressant=stressful .
      also: L2 S2 V2 T2 C2 , S V O
      not: soit > est / était @verb-form-after(bien_que,SUBJUNCTIVE) / sois @verb-agrees
    against-expectation.4:
      say: L2 bien_qu’~=although@although-with(bien_que) | S2 ils=they | V2 se=RECIPROCAL disputent=argue+SUBJUNCTIVE | T2 souvent=often , | S ils=they | O se=each-other:se | V respectent=respect-verb .
      also: S O V , L2 S2 V2 T2
    against-expectation.5:
      say: S il=he | O m’~=i | V a=AUXILIARY reconnu=recognize+PAST | L2 alors_que=although:alors_que@although-with(alors_que) | S2 je=i | V2 portais=wear+IMPERFECT | O2 un=INDEFINITE casque=helmet .
      also: L2 S2 V2 O2 , S O V
    story.1:
      say: S le=DEFINITE restaurant=restaurant de=of Tom=tom | V est=be | C trop=too petit=small | M pour=for la=DEFINITE fête=party d’~=of anniversaire=birthday de=of Nina=nina .
    story.2:
      say: L2 bien_qu’~=although | S2 il=he | V2 ait=have+SUBJUNCTIVE | O2 assez=enough de=of nourriture=food | R2 pour=for tout_le_monde=everyone , | S il=he | V a=have | O seulement=only douze=twelve chaises=chair .
    story.3:
      say: L2 bien_que=although | S2 monsieur_Silva=mr-silva | V2 déteste=hate+SUBJUNCTIVE | O2 la=DEFINITE musique=music forte=loud:fort , | S il=he | V propose=offer | M généreusement=generously | O son=his jardin=garden .
    story.4:
      say: T à=at minuit=midnight , | S les=DEFINITE étudiants=student | V sont=be | C trop=too fatigués=tired | L2 pour=for | V2 danser=dance+INFINITIVE , | L3 et=and | S3 la=DEFINITE musique=music | V3 s’~=REFLEXIVE arrête=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone juste=only:juste une=one dernière=last>more chanson=song , | X s’il_vous_plaît=please , | L2 et=and | M2@fragment-alone un_peu=a-little plus=more fort=loudly !
      clauses: 2=main
  questions:
    - De quoi Tom manque-t-il ? | De chaises. | De nourriture. | D’assiettes.
    - Qui veut encore de la musique à minuit ? | Monsieur Silva. | Nina. | Les étudiants.
