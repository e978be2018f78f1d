first-sentences:
  title: Premières phrases
  patterns:
    who-does-what:
      name: Qui fait quoi
      shape: S V O
      notes: subject-before-verb object-after-verb verb-agrees
      forms:
        - parler → je parle, tu parles, il parle
        - parler → nous parlons, vous parlez, ils parlent
    who-someone-is:
      name: Dire qui l’on est
      shape: S V C
      notes: be-for-identity(être) complement-after-verb no-article
      forms:
        - être → je suis, tu es, il est
        - être → nous sommes, vous êtes, ils sont
  sentences:
    who-does-what.1:
      say: S Mia=mia | V boit=drink@verb-agrees | O du=PARTITIVE@partitive-amount(du) thé=tea .
      not: boit du thé > du thé boit @object-after-verb / bois du thé / boivent du thé @verb-agrees
    who-does-what.2:
      say: S je=i | V parle=speak@verb-agrees | O anglais=english .
      not: je parle > parle je @subject-before-verb / je parles / je parlez @verb-agrees
    who-does-what.3:
      say: S nous=we | V avons=have>need@verb-agrees besoin=need | O d’~=of@verb-takes-preposition(avoir_besoin,de) un=INDEFINITE taxi=taxi .
      not: avons besoin > avez besoin / ont besoin @verb-agrees / besoin @word-needed(avons)
    who-does-what.4:
      say: S Omar=omar | V achète=buy@verb-agrees | O du=PARTITIVE@partitive-amount(du) pain=bread .
      not: achète du pain > du pain achète @object-after-verb / achètes du pain / achetez du pain @verb-agrees
    who-does-what.5:
      say: S les=DEFINITE enfants=child+PLURAL | V mangent=eat@verb-agrees | O des=INDEFINITE pommes=apple+PLURAL .
      also: des enfants mangent les pommes.
      not: mangent des pommes > des pommes mangent @object-after-verb / mange des pommes / mangeons des pommes @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V est=be@be-for-identity(être) | C médecin=doctor@no-article .
      not: est médecin > médecin @word-needed(est) / médecin est @complement-after-verb / es médecin @verb-agrees
    who-someone-is.2:
      say: S je=i | V suis=be@verb-agrees | C étudiante=student+FEMININE@form-matches-speaker .
      not: suis étudiante > étudiante @word-needed(suis) / est étudiante / es étudiante @verb-agrees
    who-someone-is.3:
      say: S il=he | V est=be@be-for-identity(être) | C professeur=teacher@no-article .
      not: est professeur > professeur est @complement-after-verb / suis professeur / sont professeur @verb-agrees
    who-someone-is.4:
      say: S nous=we | V sommes=be@verb-agrees | C voisins=neighbor+PLURAL@plural-form .
      not: sommes voisins > sommes voisin @plural-form / sont voisins / êtes voisins @verb-agrees
    who-someone-is.5:
      say: S tu=you | V es=be@verb-agrees | C [ une=INDEFINITE+FEMININE@form-matches-listener ] artiste=artist !
    story.1:
      say: S Tom=tom et=and Mia=mia | V sont=be | C voisins=neighbor .
    story.2:
      say: S Tom=tom | V cuisine=cook | O un=INDEFINITE poisson=fish .
    story.3:
      say: S Mia=mia | V ouvre=open | O la=DEFINITE fenêtre=window .
    story.4:
      say: S un=INDEFINITE chat=cat | V vole=steal | O le=DEFINITE poisson=fish !
    story.5:
      say: S Tom=tom et=and Mia=mia | V rient=laugh .
    story.6:
      say: S ils=they | V mangent=eat | O du=PARTITIVE pain=bread .
    story.7:
      say: T maintenant=now , | S ils=they | V sont=be | C amis=friend .
  questions:
    - Qui ouvre la fenêtre ? | Mia. | Tom. | Le chat.
    - Que mangent Tom et Mia ? | Du pain. | Du poisson. | Des pommes.

daily-life:
  title: La vie quotidienne
  patterns:
    saying-when:
      name: Dire quand
      shape:
        - S V T
        - T , S V
      notes: time-after-verb time-first present-for-habit
      forms:
        - matin → le matin
        - dimanche → le dimanche
        - neuf heures → à neuf heures
    saying-where:
      name: Dire où
      shape: S V P
      notes: place-after-verb place-marker(dans) word-before-noun(sur)
      forms:
        - la maison → à la maison
        - la table → sur la table
        - la rivière → près de la rivière
  sentences:
    saying-when.1:
      say: S Nina=nina | V court=run | T le=DEFINITE@time-marker(le) matin=morning .
      also: T , S V
      not: le matin > en le matin @word-not-needed(en) / sur le matin @word-not-needed(sur) / la matin @noun-gender(matin,MASCULINE)
    saying-when.2:
      say: S je=i | V travaille=work | T aujourd’hui=today .
      also: T , S V
      not: travaille aujourd’hui > aujourd’hui travaille @time-after-verb / travaille en aujourd’hui @word-not-needed(en) / travailles aujourd’hui @verb-agrees
    saying-when.3:
      say: S la=DEFINITE banque=bank | V ouvre=open | T à=at@time-marker(à) neuf=nine heures=hour>oclock .
      also: T , S V
      not: à neuf heures > neuf heures à @word-before-noun(à) / de neuf heures @time-marker(à) / à neuf heure @plural-form
    saying-when.4:
      say: S nous=we | V jouons=play | O au=at+DEFINITE@verb-takes-preposition(jouer,à) football=soccer | T le=DEFINITE>every@time-marker(le) dimanche=sunday .
      also: T , S V O / S V T O
      not: le dimanche > en dimanche / sur dimanche / à dimanche @time-marker(le)
    saying-when.5:
      say: S il=he | V écrit=write | T la=DEFINITE@time-marker(la) nuit=night .
      also: T , S V
    saying-where.1:
      say: S Sara=sara | V travaille=work | P dans=in@place-marker(dans) un=INDEFINITE hôpital=hospital .
      not: dans un hôpital > un hôpital dans @word-before-noun(dans) / un hôpital @word-needed(dans) / dans une hôpital @noun-gender(hôpital,MASCULINE)
    saying-where.2:
      say: S j’~=i@form-by-next-sound(j’) | V habite=live:habiter | P près=near@place-marker(près_de) de=of la=DEFINITE rivière=river .
      not: près de la rivière > près la rivière @word-needed(de) / près à la rivière @fixed-pair(près,de) / la rivière près de @word-before-noun(près_de)
    saying-where.3:
      say: S les=DEFINITE clés=key | V sont=be | P sur=on@place-marker(sur) la=DEFINITE table=table .
      not: sont sur la table > sur la table sont @place-after-verb / sont la table sur @word-before-noun(sur) / est sur la table @verb-agrees
    saying-where.4:
      say: S le=DEFINITE chat=cat | V dort=sleep | P sous=under@place-marker(sous) le=DEFINITE lit=bed .
      also: P , S V / P V S
      not: sous le lit > le lit sous @word-before-noun(sous) / sous de le lit @word-not-needed(de) / sous lit @word-needed(le)
    saying-where.5:
      say: S nous=we | V sommes=be | P à=at@place-marker(à) la=DEFINITE maison=home .
    story.1:
      say: S Omar=omar | V travaille=work | P dans=in une=INDEFINITE école=school .
    story.2:
      say: T aujourd’hui=today , | S il=he | V se=REFLEXIVE réveille=wake-up | Tb tard=late-adv .
    story.3:
      say: S il=he | V prend=take>eat | O son=his petit-déjeuner=breakfast | P dans=in le=DEFINITE bus=bus .
    story.4:
      say: T à=at huit=eight heures=hour>oclock , | S il=he | V est=be | P dans=in la=DEFINITE salle_de_classe=classroom .
    story.5:
      say: L mais=but | S les=DEFINITE enfants=child | X ne=NEGATIVE | V sont=be | Xb pas=not | P là=there .
    story.6:
      say: S Sara=sara | V appelle=call | T à=at neuf=nine heures=hour>oclock .
    story.7:
      say: X Omar=omar , | T aujourd’hui=today , | S c’~=this | V est=be | C un=INDEFINITE jour_férié=holiday !
  questions:
    - Où Omar prend-il son petit-déjeuner ? | Dans le bus. | À la maison. | À l’école.
    - Quand Sara appelle-t-elle ? | À neuf heures. | À huit heures. | La nuit.

yes-and-no:
  title: Oui et non
  patterns:
    saying-no:
      name: Dire non
      shape:
        - S ne V pas
        - S ne V pas de O
      notes: negation-around-verb(ne,pas) form-by-next-sound(n’)
      forms:
        - je comprends → je ne comprends pas
        - il est → il n’est pas
        - du café → pas de café
    yes-no-questions:
      name: Demander si c’est oui ou non
      shape:
        - est-ce que S V O ?
        - V - S O ?
        - S V O ?
      notes: question-with(est-ce_que) verb-first-in-question question-by-intonation
      forms:
        - vous parlez → est-ce que vous parlez
        - vous parlez → parlez-vous
  sentences:
    saying-no.1:
      say: S je=i | X ne=NEGATIVE@negation-around-verb(ne,pas) | V mange=eat | Xb pas=not | O de=PARTITIVE@form-of-word(de_la,de) viande=meat .
      not: ne mange pas > ne pas mange / pas mange @negation-around-verb(ne,pas) / non mange pas @word-for-this-sense(ne,non)
    saying-no.2:
      say: S Mia=mia | X ne=NEGATIVE@negation-around-verb(ne,pas) | V boit=drink | Xb pas=not | O de=PARTITIVE@form-of-word(du,de) café=coffee .
      not: ne boit pas de > ne boit de @word-needed(pas) / ne boit pas @word-needed(de) / ne bois pas de @verb-agrees
    saying-no.3:
      say: X désolé=sorry , | S je=i | Xb ne=NEGATIVE@negation-around-verb(ne,pas) | V comprends=understand | Xc pas=not .
      also: S Xb V Xc , X
      not: ne comprends pas > ne pas comprends / non comprends / pas comprends ne @negation-around-verb(ne,pas)
    saying-no.4:
      say: S nous=we | X ne=NEGATIVE@negation-around-verb(ne,pas) | V sommes=be | Xb pas=not | C [ des=INDEFINITE ] touristes=tourist .
    saying-no.5:
      say: S le=DEFINITE téléphone=phone | X n’~=NEGATIVE@form-by-next-sound(n’) | V est=be | Xb pas=not@negation-around-verb(ne,pas) | P dans=in le=DEFINITE sac=bag .
      not: n’~ est pas > ne est pas @form-by-next-sound(n’) / pas est / est non @negation-around-verb(ne,pas)
    yes-no-questions.1:
      say: X [ est-ce_que=QUESTION@question-with(est-ce_que) ] | S vous=you+POLITE@polite-you(vous) | V parlez=speak | O anglais=english ?
      also: V - S O
      not: est-ce_que vous parlez > est-ce_que parlez - vous @word-not-needed(est-ce_que) / vous est-ce_que parlez @question-particle-first(est-ce_que) / est-ce_que vous parles @verb-agrees
    yes-no-questions.2:
      say: S tu=you | V as=have>need@question-by-intonation | Vb besoin=need | O d’~=of aide=help-noun ?
      also: V - S Vb O
      not: as besoin > besoin @word-needed(as) / es besoin @fixed-expression(avoir_besoin) / avez besoin @verb-agrees
    yes-no-questions.3:
      say: X [ est-ce_que=QUESTION@question-with(est-ce_que) ] | S le=DEFINITE train=train | V s’~=REFLEXIVE@reflexive-verb(se) arrête=stop | P ici=here ?
      not: le train s’~ arrête > s’~ arrête le train @subject-before-verb / le train s’~ arrêtent / le train s’~ arrêter @verb-agrees
    yes-no-questions.4:
      say: X [ est-ce_que=QUESTION@question-with(est-ce_que) ] | S Léo=leo | V est=be | P à=at l’~=DEFINITE@form-by-next-sound(l’) hôtel=hotel ?
      not: Léo est > est Léo @subject-before-verb / Léo @word-needed(est) / Léo es @verb-agrees
    yes-no-questions.5:
      say: X [ est-ce_qu’~=QUESTION@form-by-next-sound(est-ce_qu’) ] | S ils=they | V connaissent=know:connaître | O l’~=DEFINITE adresse=address ?
      also: V - S O
    story.1:
      say: S le=DEFINITE chat=cat | X ne=NEGATIVE | V mange=eat | Xb pas=not , | L2 et=and | S2 monsieur_Silva=mr-silva | V2 appelle=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: X est-ce_que=QUESTION | S le=DEFINITE chat=cat | V a=have>need besoin=need | O de=of médicaments=medicine ?
    story.3:
      say: X désolée=sorry , | S je=i | Xb ne=NEGATIVE | V sais=know | Xc pas=not .
    story.4:
      say: T le=DEFINITE soir=evening , | S Sara=sara | V voit=see | O Tom=tom et=and le=DEFINITE chat=cat | P dans=in le=DEFINITE jardin=garden .
    story.5:
      say: X Tom=tom , | Xb est-ce_que=QUESTION | S tu=you | V nourris=feed | O le=DEFINITE chat=cat ?
    story.6:
      say: X oui=yes , | L et=and | S Mia=mia | Xb@particle-after-focus(aussi) aussi=also | V nourrit=feed | O le=DEFINITE chat=cat .
    story.7:
      say: X monsieur_Silva=mr-silva , | S le=DEFINITE chat=cat | Xb n’~=NEGATIVE | V a=have>need | Xc pas=not | Vb besoin=need | O de=of médecin=doctor !
  questions:
    - Où Sara voit-elle le chat ? | Dans le jardin. | Sous le lit. | Près de la rivière.
    - Qui nourrit le chat ? | Tom et Mia. | Sara et Omar. | Léo et Nina.

family:
  title: La famille
  patterns:
    having-something:
      name: Dire ce que l’on a
      shape:
        - S V O
        - S n’ V pas de O
      notes: have-with(avoir) stem-changes(avoir)
      forms:
        - avoir → j’ai, tu as, il a
        - avoir → nous avons, vous avez, ils ont
        - une voiture → pas de voiture
    whose-it-is:
      name: Dire à qui c’est
      shape:
        - c’est mon C
        - S V C de …
      notes: possessive-agrees possession-with(de) owner-after-thing
      forms:
        - je → mon, ma, mes
        - tu → ton, ta, tes
        - il, elle → son, sa, ses
        - nous → notre, nos
  sentences:
    having-something.1:
      say: S Tom=tom | V a=have@have-with(avoir) | O un=INDEFINITE chien=dog .
      not: a un chien > un chien a @object-after-verb / as un chien @verb-agrees / a une chien @noun-gender(chien,MASCULINE)
    having-something.2:
      say: S j’~=i@form-by-next-sound(j’) | V ai=have@have-with(avoir) | O un=INDEFINITE grand_frère=older-brother .
      not: j’~ ai > je ai @form-by-next-sound(j’) / j’~ a / j’~ as @verb-agrees
    having-something.3:
      say: V avez=have@have-with(avoir) - | S vous=you+POLITE | O des=INDEFINITE enfants=child ?
      also: S V O
      not: avez - vous des > avez - vous @word-needed(des) / avons - vous des / as - vous des @verb-agrees
    having-something.4:
      say: S ils=they | V ont=have@stem-changes(avoir) | O une=INDEFINITE fille=daughter .
    having-something.5:
      say: S nous=we | X n’~=NEGATIVE | V avons=have@have-with(avoir) | Xb pas=not | O de=PARTITIVE@form-of-word(une,de) voiture=car .
      not: avons pas de > avons pas @word-needed(de) / avons de @word-needed(pas) / ont pas de @verb-agrees
    whose-it-is.1:
      say: S c’~=this | V est=be | C ma=my+FEMININE@possessive-agrees famille=family .
      not: ma famille > mon famille / mes famille @possessive-agrees / famille ma @word-before-noun(ma)
    whose-it-is.2:
      say: S Omar=omar | V est=be | C le=DEFINITE mari=husband de=of@possession-with(de) Sara=sara@owner-after-thing .
      also: C V S
      not: le mari de Sara > Sara de le mari @owner-after-thing / le mari Sara @word-needed(de) / la mari de Sara @article-agrees
    whose-it-is.3:
      say: X [ est-ce_que=QUESTION ] | S c’~=this | V est=be | C ton=your+MASCULINE@possessive-agrees parapluie=umbrella ?
      not: ton > ta / tes @possessive-agrees / toi @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S sa=her+FEMININE@possessive-agrees mère=mother | V est=be | C infirmière=nurse@no-article .
      not: sa mère > son mère / ses mère @possessive-agrees / mère sa @word-before-noun(sa)
    whose-it-is.5:
      say: S nos=our+PLURAL@possessive-agrees parents=parent | V ont=have | O une=INDEFINITE ferme=farm .
    story.1:
      say: S Mia=mia | V trouve=find | O une=INDEFINITE photo=photo | P dans=in le=DEFINITE livre=book de=of monsieur_Silva=mr-silva .
    story.2:
      say: P sur=on la=DEFINITE photo=photo , | S un=INDEFINITE jeune=young homme=man | V est=be | Pb sur=on une=INDEFINITE moto=motorcycle .
    story.3:
      say: S c’~=this | V est=be | C votre=your+POLITE fils=son ?
    story.4:
      say: X non=no , | S c’~=this>that | V est=be | C moi=i !
    story.5:
      say: S la=DEFINITE moto=motorcycle | V est=be | P dans=in mon=my garage=garage , | L2 et=and | S2 j’~=i | V2 ai=have | O2 la=DEFINITE clé=key .
      clauses: 2=main
    story.6:
      say: S vous=you+POLITE | V avez=have | O du=PARTITIVE temps=time | T aujourd’hui=today ?
    story.7:
      say: T l’~=DEFINITE après-midi=afternoon , | S les=DEFINITE voisins=neighbor | V voient=see | O Mia=mia et=and monsieur_Silva=mr-silva | P sur=on la=DEFINITE moto=motorcycle !
  questions:
    - Où Mia trouve-t-elle la photo ? | Dans un livre. | Dans un sac. | Dans le garage.
    - Qui est l’homme sur la photo ? | Monsieur Silva. | Le fils de monsieur Silva. | Le mari de Sara.

at-home:
  title: À la maison
  patterns:
    describing-things:
      name: Décrire quelque chose
      shape: S V C
      notes: complement-after-verb adjective-agrees
      forms:
        - petit → petite, petits, petites
        - beau → belle, beaux, belles
    what-is-there:
      name: Dire ce qu’il y a quelque part
      shape:
        - il y a O P
        - il n’y a pas de O P
      notes: existence-with(il_y_a) word-never-changes(il_y_a)
      forms: il y a → il n’y a pas de
  sentences:
    describing-things.1:
      say: S la=DEFINITE cuisine=kitchen | V est=be | C petite=small+FEMININE@adjective-agrees .
      not: est petite > est petit / est petites @adjective-agrees / petite est @complement-after-verb
    describing-things.2:
      say: S l’~=DEFINITE eau=water@noun-gender(eau,FEMININE) | V est=be | C froide=cold+FEMININE@adjective-agrees .
      not: est froide > est froid @noun-gender(eau,FEMININE) / est froides @adjective-agrees / a froide @be-for-state(être)
    describing-things.3:
      say: S votre=your+POLITE maison=house | V est=be | C belle=beautiful+FEMININE@adjective-agrees !
      not: belle > beau / belles / beaux @adjective-agrees
    describing-things.4:
      say: X [ est-ce_que=QUESTION ] | S les=DEFINITE serviettes=towel | V sont=be | C propres=clean+PLURAL@adjective-agrees ?
    describing-things.5:
      say: S je=i | V suis=be | C très=very fatiguée=tired+FEMININE@form-matches-speaker .
      not: très fatiguée > très fatigué @form-matches-speaker / fatiguée très @word-before-word(très,fatiguée) / beaucoup fatiguée @word-for-this-sense(très,beaucoup)
    what-is-there.1:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist@existence-with(il_y_a) | O@existing-thing-after-verb un=INDEFINITE arbre=tree | P dans=in le=DEFINITE jardin=garden .
      also:
        - P , S V O
        - S V P O
      not: y a > a y / y est @fixed-expression(il_y_a) / y ont @word-never-changes(il_y_a)
    what-is-there.2:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist@word-never-changes(il_y_a) | O@existing-thing-after-verb des=INDEFINITE tasses=cup | P sur=on l’~=DEFINITE étagère=shelf .
      also:
        - P , S V O
        - S V P O
      not: il y a > il y ont / il y sont / ils y a @word-never-changes(il_y_a)
    what-is-there.3:
      say: X [ est-ce_qu’~=QUESTION ] | S il=PLACEHOLDER | V y=exist+PART a=exist@existence-with(il_y_a) | O@existing-thing-after-verb une=INDEFINITE douche=shower | P dans=in la=DEFINITE salle_de_bains=bathroom ?
      also:
        - P , X S V O
        - X S V P O
    what-is-there.4:
      say: S@subject-first il=PLACEHOLDER | X n’~=NEGATIVE | V y=exist+PART a=exist@absence-with(il_n’y_a_pas_de) | Xb pas=not>none | O@existing-thing-after-verb de=PARTITIVE lait=milk | P dans=in le=DEFINITE frigo=fridge .
      also: P , S X V Xb O
      not: n’~ y a pas de > y n’~ a pas de @word-before-word(n’,y) / n’~ y pas a de @negation-around-verb(ne,pas) / n’~ y a pas @word-needed(de)
    what-is-there.5:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist@existence-with(il_y_a) | O@existing-thing-after-verb une=INDEFINITE souris=mouse | P dans=in ma=my chambre=room:la_chambre !
      also:
        - P , S V O
        - S V P O
      not: il y a > elle y est / il y est / il a y @fixed-expression(il_y_a)
    story.1:
      say: S l’~=DEFINITE appartement=apartment de=of Mia=mia | V est=be | C joli=nice , | L2 mais=but | S2 il=PLACEHOLDER | X2 n’~=NEGATIVE | V2 y=exist+PART a=exist | X2b pas=not>none | O2@existing-thing-after-verb de=PARTITIVE chaises=chair .
      clauses: 2=main
    story.2:
      say: T aujourd’hui=today , | S c’~=this | V est=be | C son=her anniversaire=birthday , | L2 et=and | S2 elle=she | V2 est=be | C2 seule=alone .
      clauses: 2=main
    story.3:
      say: T le=DEFINITE soir=evening , | S elle=she | V entend=hear | O un=INDEFINITE bruit=noise .
    story.4:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist | O@existing-thing-after-verb des=INDEFINITE gens=people | P à=at la=DEFINITE porte=door !
    story.5:
      say: S ce=this>they | V sont=be | C ses=her voisins=neighbor .
    story.6:
      say: S Tom=tom | V apporte=bring | O un=INDEFINITE gâteau=cake , | L2 et=and | S2 chacun=everyone:chacun | V2 apporte=bring | O2 une=INDEFINITE chaise=chair .
      clauses: 2=main
    story.7:
      say: T maintenant=now , | S l’~=DEFINITE appartement=apartment | V est=be | C plein=full | L2 et=and | S2 Mia=mia | V2 est=be | C2 heureuse=happy .
      clauses: 2=main
  questions:
    - Qui est à la porte ? | Les voisins de Mia. | Les parents de Mia. | Le grand frère de Mia.
    - Qu’est-ce que chacun apporte ? | Une chaise. | Une tasse. | Un livre.

food:
  title: À table
  patterns:
    liking-things:
      name: Dire ce que l’on aime
      shape: S aime O
      notes: like-with(aimer) definite-for-general
      forms:
        - le chocolat → j’aime le chocolat
        - les légumes → je n’aime pas les légumes
    wanting-and-ordering:
      name: Vouloir et commander
      shape:
        - je veux O
        - je voudrais O , s’il vous plaît
      notes: want-with(vouloir) request-with(je_voudrais)
      forms:
        - vouloir → je veux, elle veut, vous voulez
        - je veux → je voudrais
        - nous voulons → nous voudrions
  sentences:
    liking-things.1:
      say: S j’~=i | V aime=like@like-with(aimer) | O le=DEFINITE@definite-for-general chocolat=chocolate .
      not: le chocolat > chocolat / de chocolat @definite-for-general / la chocolat @noun-gender(chocolat,MASCULINE)
    liking-things.2:
      say: S tu=you | V aimes=like@like-with(aimer) | O le=DEFINITE@definite-for-general fromage=cheese ?
      also: V - S O
      not: aimes le > aimes @definite-for-general / aime le / aimez le @verb-agrees
    liking-things.3:
      say: S ma=my fille=daughter | X n’~=NEGATIVE | V aime=like@like-with(aimer) | Xb pas=not | O les=DEFINITE@definite-for-general légumes=vegetable .
      not: les légumes > légumes / de légumes @definite-for-general / le légumes @article-agrees
    liking-things.4:
      say: S nous=we | V aimons=like@like-with(aimer) | O ce=this restaurant=restaurant .
    liking-things.5:
      say: S les=DEFINITE enfants=child | V adorent=love:adorer@like-with(adorer) | O les=DEFINITE@definite-for-general glaces=ice-cream .
      not: adorent les glaces > adorent glaces @definite-for-general / adore les glaces @verb-agrees / les glaces adorent @object-after-verb
    wanting-and-ordering.1:
      say: S je=i | V veux=want@want-with(vouloir) | O un=INDEFINITE sandwich=sandwich .
      not: veux > veut / voulez / vouloir @verb-agrees
    wanting-and-ordering.2:
      say: V voulez=want@want-with(vouloir) - | S vous=you+POLITE | O du=PARTITIVE@partitive-amount(du) sucre=sugar ?
      also: S V O
      not: voulez - vous du > voulez - vous @partitive-amount(du) / veux - vous du / voulons - vous du @verb-agrees
    wanting-and-ordering.3:
      say: S elle=she | X ne=NEGATIVE | V veut=want@want-with(vouloir) | Xb pas=not | O de=PARTITIVE riz=rice .
      not: veut pas de > veux pas de @verb-agrees / veut pas @word-needed(de) / pas veut de @negation-around-verb(ne,pas)
    wanting-and-ordering.4:
      say: S je=i | V voudrais=want+CONDITIONAL@request-with(je_voudrais) | O une=INDEFINITE salade=salad , | X [ s’il_vous_plaît=please ] .
      also: X , S V O / S V , X , O
      not: voudrais une > voudrait une / voudrions une @verb-agrees / voudrais un @noun-gender(salade,FEMININE)
    wanting-and-ordering.5:
      say: S nous=we | V voudrions=want+CONDITIONAL@request-with(nous_voudrions) | O du=PARTITIVE jus_de_fruits=juice , | X [ s’il_vous_plaît=please ] .
      also: X , S V O / S V , X , O
    story.1:
      say: S Sara=sara | V a=have>be | O faim=hunger>hungry | L2 et=and | V2 veut=want | O2 de_la=PARTITIVE soupe=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V cuisine=cook , | L2 mais=but | S2 sa=his soupe=soup | V2 est=be | C2 très=very salée=salty .
      clauses: 2=main
    story.3:
      say: S tu=you | V aimes=like | O ma=my soupe=soup ?
    story.4:
      say: S j’~=i | V aime_bien=like | O le=DEFINITE bol=bowl .
    story.5:
      say: S Omar=omar | V goûte=taste-verb | O la=DEFINITE soupe=soup | L2 et=and | V2 appelle=call | O2 un=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S nous=we | V voudrions=want+CONDITIONAL | O une=INDEFINITE pizza=pizza , | X s’il_vous_plaît=please .
    story.7:
      say: S le=DEFINITE serveur=waiter | V connaît=know:connaître | T déjà=already | O leur=their adresse=address .
  questions:
    - Qu’est-ce que Sara aime bien ? | Le bol. | La soupe. | Le pain.
    - Que commande Omar ? | Une pizza. | Une salade. | Du riz.

shopping:
  title: Les achats
  patterns:
    what-kind:
      name: Préciser avec un adjectif
      shape: S V O
      notes: adjective-after-noun word-before-noun(grand) adjective-agrees
      forms:
        - blanc → une chemise blanche
        - rouge → une robe rouge
        - grand → une grande boîte
        - bon → un bon prix
    counting-and-amounts:
      name: Nombres et quantités
      shape:
        - S V trois O
        - S V beaucoup de O
      notes: word-before-noun(trois) plural-form fixed-pair(beaucoup,de)
      forms:
        - une tomate → trois tomates
        - des magasins → beaucoup de magasins
        - de l’argent → un peu d’argent
  sentences:
    what-kind.1:
      say: S je=i | V veux=want | O une=INDEFINITE chemise=shirt blanche=white+FEMININE@adjective-after-noun .
      not: chemise blanche > blanc chemise @adjective-after-noun / chemise blanc / chemise blanches @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V a=have>need besoin=need | O de=of nouvelles=new+FEMININE+PLURAL@adjective-agrees chaussures=shoe .
      also: Nina a besoin de chaussures nouvelles.
      not: nouvelles > nouvelle / nouveaux / nouveau @adjective-agrees
    what-kind.3:
      say: V avez=have - | S vous=you+POLITE | O une=INDEFINITE grande=big+FEMININE@word-before-noun(grande) boîte=box ?
      also: S V O
      not: une grande > une grand / une grandes @adjective-agrees / grande une @word-before-word(une,grande)
    what-kind.4:
      say: S elle=she | V aime=like | O la=DEFINITE robe=dress rouge=red@adjective-after-noun .
      not: la robe rouge > la rouge robe @adjective-after-noun / la robe rouges @adjective-agrees / le robe rouge @noun-gender(robe,FEMININE)
    what-kind.5:
      say: S c’~=this>that | V est=be | C un=INDEFINITE bon=good@word-before-noun(bon) prix=price .
    counting-and-amounts.1:
      say: S Tom=tom | V achète=buy | O trois=three@word-before-noun(trois) tomates=tomato+PLURAL@plural-form .
      not: trois tomates > trois tomate @plural-form / tomates trois @word-before-noun(trois) / trois de tomates @word-not-needed(de)
    counting-and-amounts.2:
      say: S nous=we | V avons=have>need besoin=need | O de=of six=six@word-before-noun(six) œufs=egg+PLURAL@plural-form .
    counting-and-amounts.3:
      say: S je=i | V voudrais=want+CONDITIONAL | O deux=two bouteilles=bottle+PLURAL@plural-form d’~=of@form-by-next-sound(d’) eau=water .
      not: bouteilles d’~ eau > bouteille d’~ eau @plural-form / bouteilles eau @word-needed(d’) / bouteilles de eau @form-by-next-sound(d’)
    counting-and-amounts.4:
      say: S il=PLACEHOLDER | V y=exist+PART a=exist | O@existing-thing-after-verb beaucoup=many de=of@fixed-pair(beaucoup,de) magasins=store+PLURAL | P dans=in cette=this rue=street .
      also:
        - P , S V O
        - S V P O
      not: beaucoup de magasins > beaucoup magasins / beaucoup des magasins @fixed-pair(beaucoup,de) / beaucoup de magasin @plural-form
    counting-and-amounts.5:
      say: S j’~=i | V ai=have | O un_peu=a-little d’~=of@fixed-pair(un_peu,de) argent=money .
      not: un_peu d’~ argent > un_peu argent @word-needed(d’) / un_peu de argent @form-by-next-sound(d’) / argent un_peu @word-before-noun(un_peu_de)
    story.1:
      say: S Léo=leo | V veut=want | O un=INDEFINITE nouveau=new manteau=coat .
    story.2:
      say: S Mia=mia et=and lui=he | V sont=be | P dans=in un=INDEFINITE magasin=store de_luxe=expensive:de_luxe .
    story.3:
      say: S Léo=leo | V essaie=try-on | O cinq=five manteaux=coat noirs=black et=and quatre=four manteaux=coat bleus=blue .
    story.4:
      say: S il=he | X n’~=NEGATIVE | V aime=like | Xb pas=not | O ces=this manteaux=coat .
    story.5:
      say: T puis=then:puis | S il=he | V voit=see | O un=INDEFINITE manteau=coat marron=brown | P sur=on une=INDEFINITE chaise=chair .
    story.6:
      say: S je=i | V veux=want | O ce=this beau=beautiful manteau=coat !
    story.7:
      say: X Léo=leo , | S c’~=this>that | V est=be | C ton=your vieux=old manteau=coat .
  questions:
    - Combien de manteaux noirs Léo essaie-t-il ? | Cinq. | Quatre. | Deux.
    - Quel manteau plaît à Léo ? | Son vieux manteau. | Un manteau bleu. | Le manteau de Mia.

getting-to-know-you:
  title: Faire connaissance
  patterns:
    asking-what-who:
      name: Demander quoi et qui
      shape:
        - qu’est-ce que S V ?
        - que V S ?
        - qui V O ?
      notes: question-word-first animate-or-thing(qui,que)
      forms: qu’est-ce que tu étudies → qu’étudies-tu
    asking-where-when:
      name: Demander où et quand
      shape:
        - où est-ce que S V ?
        - quand V S ?
        - S V où ?
      notes: question-word-first word-before-word(où,est-ce_que)
      forms: tu habites où → où est-ce que tu habites → où habites-tu
  sentences:
    asking-what-who.1:
      say: O qu’~=what@animate-or-thing(qui,que) | X@word-before-word(qu’,est-ce_que) est-ce_que=QUESTION | S tu=you | V étudies=study ?
      also: O V - S ~X
      not: tu étudies > étudies - tu @word-not-needed(est-ce_que) / tu étudie / tu étudiez @verb-agrees
    asking-what-who.2:
      say: C comment=how>what | V vous=REFLEXIVE@reflexive-verb(vous) appelez=call-name:s’appeler>name - | S vous=you+POLITE ?
      also: C S V / S V C
      not: comment vous appelez > quel vous appelez @word-for-this-sense(comment,quel) / quoi vous appelez @word-for-this-sense(comment,quoi) / comment vous appelles @verb-agrees
    asking-what-who.3:
      say: C qui=who@animate-or-thing(qui,que) | V est=be | S cette=this>that grande=tall femme=woman ?
      also: S V C
      not: qui est cette > quoi est cette @animate-or-thing(qui,quoi) / qui cette @word-needed(est) / qui est ce @noun-gender(femme,FEMININE)
    asking-what-who.4:
      say: O que=what@animate-or-thing(qui,que) | V signifie=mean | S ce=this mot=word ?
      not: que signifie ce mot > que ce mot signifie @verb-after-question-word / qui signifie ce mot @animate-or-thing(qui,que) / quel signifie ce mot @word-for-this-sense(que,quel)
    asking-what-who.5:
      say: S qui=who@animate-or-thing(qui,que) | V a=have | O une=INDEFINITE question=question ?
    asking-where-when.1:
      say: P où=where@question-word-first | X@word-before-word(où,est-ce_que) [ est-ce_que=QUESTION ] | S tu=you | V habites=live:habiter ?
      also: P V - S / S V P
      not: où est-ce_que tu habites > est-ce_que où tu habites @question-word-first / où est-ce_que habites - tu @word-not-needed(est-ce_que) / où est-ce_que tu habitez @verb-agrees
    asking-where-when.2:
      say: T quand=when@question-word-first | V commence=start | S la=DEFINITE fête=party ?
      also: S V T
      not: quand commence > quand est commence @word-not-needed(est) / quand commencent / quand commences @verb-agrees
    asking-where-when.3:
      say: P où=where@question-word-first | V sont=be | S les=DEFINITE toilettes=restroom ?
      also: S V P
      not: sont les toilettes > les toilettes sont @verb-after-question-word / est les toilettes @verb-agrees / les toilettes @word-needed(sont)
    asking-where-when.4:
      say: T quand=when@question-word-first | X@word-before-word(quand,est-ce_que) est-ce_que=QUESTION | S la=DEFINITE bibliothèque=library | V ferme=close ?
      also: T V S / S V T / T X V S ~X
    asking-where-when.5:
      say: P où=where@question-word-first | V sont=be | S nos=our invités=guest ?
      also: S V P
      not: sont nos invités > nos invités sont @verb-after-question-word / sommes nos invités @verb-agrees / sont notre invités @possessive-agrees
    story.1:
      say: S Léo=leo | V parle=talk | M avec=with une=INDEFINITE femme=woman | P dans=in le=DEFINITE train=train .
    story.2:
      say: P où=where | V travaillez=work - | S vous=you+POLITE ?
    story.3:
      say: S je=i | V travaille=work | P dans=in un=INDEFINITE bureau=office , | Pb près=near du=of+DEFINITE vieux=old pont=bridge .
    story.4:
      say: S ma=my petite_sœur=younger-sister | V travaille=work | X aussi=also | P là-bas=there:là-bas , | L2 et=and | S2 sa=her patronne=boss+FEMININE | V2 est=be | C2 très=very sévère=strict !
      clauses: 2=main
    story.5:
      say: C comment=how>what | V s’~=REFLEXIVE appelle=call-name:s’appeler>name | S votre=your+POLITE petite_sœur=younger-sister ?
    story.6:
      say: S elle=she | V s’~=REFLEXIVE appelle=call-name:s’appeler>name | C Mia=mia .
    story.7:
      say: A@topic-first sa=her patronne=boss+FEMININE très=very sévère=strict , | S c’~=this | V est=be | C moi=i .
  questions:
    - Où est le bureau ? | Près du pont. | Près de la bibliothèque. | Près de l’hôtel.
    - Qui est la femme dans le train ? | La patronne de Mia. | Le médecin de Mia. | La voisine de Mia.

in-town:
  title: En ville
  patterns:
    going-and-coming:
      name: Dire où l’on va et d’où l’on vient
      shape:
        - S V à P
        - S V de P
      notes: destination-marker(à) source-marker(de) contraction(à,le)
      forms:
        - le marché → au marché, du marché
        - la gare → à la gare, de la gare
        - aller → je vais, il va, nous allons
    giving-instructions:
      name: Donner des consignes
      shape:
        - V O
        - ne V pas O
      notes: command-form form-matches-listener negation-around-verb(ne,pas)
      forms:
        - tu regardes → regarde
        - vous ouvrez → ouvrez
        - oublie → n’oublie pas
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V va=go | P au=to+DEFINITE@contraction(à,le) marché=market .
      not: va au > va à le @contraction(à,le) / va le @destination-marker(au) / vais au @verb-agrees
    going-and-coming.2:
      say: S ce=this train=train | V vient=come | P de=from@source-marker(de) Paris=paris .
      not: vient de Paris > vient Paris @source-marker(de) / vient Paris de @word-before-noun(de) / viens de Paris @verb-agrees
    going-and-coming.3:
      say: X [ est-ce_que=QUESTION ] | S ce=this bus=bus | V va=go | P à=to@destination-marker(à) l’~=DEFINITE aéroport=airport ?
    going-and-coming.4:
      say: S nous=we | V allons=go | P à=to@destination-marker(à) la=DEFINITE plage=beach | T le=DEFINITE>every samedi=saturday .
      also: T , S V P / S V T P
      not: à la plage > au plage @noun-gender(plage,FEMININE) / la plage / en la plage @destination-marker(à)
    going-and-coming.5:
      say: S je=i | V vais=go>walk | M à_pied=foot>walk | P de=from@source-marker(de) la=DEFINITE gare=station | Pb au=to+DEFINITE@contraction(à,le) bureau=office .
      also: S V P Pb M / P Pb , S V M / P , S V (M Pb) / S V Pb M P
      not: de la gare au > de la gare à le @contraction(à,le) / du gare au @noun-gender(gare,FEMININE) / la gare de au @word-before-noun(de)
    giving-instructions.1:
      say: V ouvrez=open+IMPERATIVE@command-form | O la=DEFINITE porte=door , | X s’il_vous_plaît=please .
      also: X , V O / V , X , O
      not: ouvrez la porte > ouvre la porte @form-matches-listener / ouvrent la porte @command-form / la porte ouvrez @verb-first-in-command
    giving-instructions.2:
      say: V tournez=turn+IMPERATIVE@command-form | P à_droite=right-direction | Pb au=at+DEFINITE coin=corner [ de=of la=DEFINITE rue=street ] .
      also: Pb , V P / V Pb P
      not: tournez > tourne @form-matches-listener / tournes / tournent @command-form
    giving-instructions.3:
      say: V regarde=look+IMPERATIVE@command-form | O la=DEFINITE carte=map .
      not: regarde > regardes @command-form / regardez @form-matches-listener / regarde à @verb-takes-direct-object(regarder)
    giving-instructions.4:
      say: X n’~=NEGATIVE@negation-around-verb(ne,pas) | V oublie=forget+IMPERATIVE@command-form | Xb pas=not | O ton=your billet=ticket !
      not: n’~ oublie pas > pas oublie / non oublie @negation-around-verb(ne,pas) / n’~ oublies pas @command-form
    giving-instructions.5:
      say: V attendez=wait+IMPERATIVE@command-form | P ici=here , | X s’il_vous_plaît=please .
      also: X , V P / V , X , P
    story.1:
      say: S Mia=mia | V va=go | P au=to+DEFINITE parc=park | M avec=with le=DEFINITE chien=dog de=of Tom=tom .
    story.2:
      say: S elle=she | V oublie=forget | O le=DEFINITE chemin=way-route de=of la=DEFINITE maison=home | L2 et=and | V2 appelle=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: X ne=NEGATIVE | V t’~=REFLEXIVE inquiète=worry+IMPERATIVE | Xb pas=not , | V2 suis=follow+IMPERATIVE | O2 le=DEFINITE chien=dog .
      clauses: 2=main
    story.4:
      say: S le=DEFINITE chien=dog | V court=run | P du=from+DEFINITE parc=park | Pb jusqu’au=until+DEFINITE>to marché=market .
    story.5:
      say: P là=there , | S le=DEFINITE chien=dog | V s’~=REFLEXIVE assoit=sit:s’asseoir | L2 et=and | V2 regarde=look | O2 un=INDEFINITE gros=big:gros os=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V attend=wait | T@duration-after-verb dix=ten minutes=minute , | L2 puis=then:puis | V2 achète=buy | O2 l’~=DEFINITE os=bone .
      clauses: 2=main
    story.7:
      say: T maintenant=now , | S le=DEFINITE chien=dog | V se=REFLEXIVE souvient=remember | O du=of+DEFINITE chemin=way-route de=of la=DEFINITE maison=home !
  questions:
    - Où court le chien ? | Au marché. | À la gare. | À la plage.
    - Qu’est-ce que Mia achète ? | Un os. | Une carte. | Un billet.

free-time:
  title: Les loisirs
  patterns:
    being-able:
      name: Dire ce que l’on sait ou peut faire
      shape:
        - S V Vb
        - S ne V pas Vb
      notes: skill-or-possibility(savoir,pouvoir) verb-form-after(savoir,INFINITIVE)
      forms:
        - savoir → je sais, il sait, nous savons
        - pouvoir → je peux, il peut, nous pouvons
    how-often:
      name: Exprimer la fréquence
      shape:
        - S V souvent O
        - S V O tous les jours
      notes: frequency-after-verb present-for-habit
      forms: parfois → souvent → toujours
  sentences:
    being-able.1:
      say: S je=i | V sais=know>can@skill-or-possibility(savoir,pouvoir) | Vb nager=swim+INFINITIVE .
      not: sais nager > sais nage @verb-form-after(sais,INFINITIVE) / sais de nager @word-not-needed(de) / connais nager @word-for-this-sense(savoir,connaître)
    being-able.2:
      say: S Omar=omar | V sait=know>can@skill-or-possibility(savoir,pouvoir) | Vb jouer=play-music+INFINITIVE | O de=of@verb-takes-preposition(jouer,de) la=DEFINITE guitare=guitar .
      not: sait jouer > sait joue @verb-form-after(sait,INFINITIVE) / sais jouer @verb-agrees / jouer sait @second-verb-follows
    being-able.3:
      say: S tu=you | V sais=know>can@ability-with(savoir) | Vb danser=dance+INFINITIVE ?
      also: V - S Vb
    being-able.4:
      say: S mon=my père=father | X ne=NEGATIVE | V sait=know>can@ability-with(savoir) | Xb pas=not | Vb chanter=sing+INFINITIVE .
      not: sait pas chanter > sait chanter pas / pas sait chanter @negation-after-verb / sait pas chante @verb-form-after(sait,INFINITIVE)
    being-able.5:
      say: S nous=we | V pouvons=can@skill-or-possibility(savoir,pouvoir) | Vb venir=come+INFINITIVE | T demain=tomorrow .
      also: T , S V Vb
      not: pouvons venir > pouvons venons @one-verb-changes / pouvons de venir @word-not-needed(de) / peuvent venir @verb-agrees
    how-often.1:
      say: S Léo=leo | V voyage=travel@present-for-habit | T souvent=often@frequency-after-verb .
      also: T , S V
      not: voyage souvent > souvent voyage @frequency-after-verb / voyages souvent / voyager souvent @verb-agrees
    how-often.2:
      say: S je=i | V lis=read | T tous=all>every@word-before-word(tous,les) les=DEFINITE jours=day .
      also: T , S V
      not: tous les jours > tous jours @word-needed(les) / les tous jours @word-before-word(tous,les) / toutes les jours @word-agrees-with(tous,jours)
    how-often.3:
      say: S nous=we | V regardons=watch | T parfois=sometimes@frequency-after-verb | O de=INDEFINITE@form-of-word(des,de) vieux=old films=movie .
      also: T , S V O / S V O , T
      not: regardons parfois > parfois regardons @frequency-after-verb / regardent parfois / regardez parfois @verb-agrees
    how-often.4:
      say: S elle=she | V écoute=listen | T toujours=always@frequency-after-verb | O de_la=PARTITIVE musique=music | P en=in:en voiture=car .
      also: P , S V T O / S V T P O
      not: écoute toujours > toujours écoute @frequency-after-verb / écoutes toujours @verb-agrees / écoute toujours à @verb-takes-direct-object(écouter)
    how-often.5:
      say: S elles=they+FEMININE | V jouent=play | O au=at+DEFINITE tennis=tennis | T une_fois=once@duration-after-verb par=by>every semaine=week .
      also: T , S V O / S V T O
    story.1:
      say: S Nina=nina | V va=go | T souvent=often | P à=to la=DEFINITE rivière=river , | L2 mais=but | S2 elle=she | X2 ne=NEGATIVE | V2 sait=know>can | X2b pas=not | V2b nager=swim .
      clauses: 2=main
    story.2:
      say: S monsieur_Silva=mr-silva | P@pronoun-before-verb y=there:y | V nage=swim | T tous=all>every les=DEFINITE matins=morning .
    story.3:
      say: S vous=you+POLITE | V pouvez=can | R m’~=i | Vb apprendre=teach:apprendre ?
    story.4:
      say: "X oui=yes , | L mais=but | A@emphasis-first moi=i aussi=also , | S j’~=i | V ai=have>need besoin=need | O d’~=of aide=help-noun : | S2 je=i | X2 ne=NEGATIVE | V2 sais=know>can | X2b pas=not | V2b envoyer=send | O2 de=PARTITIVE photos=photo ."
      clauses: 2=main
    story.5:
      say: S ils=they | V s’~=REFLEXIVE entraînent=practice-verb | M ensemble=together | T tous=all>every les=DEFINITE samedis=saturday .
    story.6:
      say: T maintenant=now , | S Nina=nina | V sait=know>can | Vb nager=swim .
    story.7:
      say: L et=and | S monsieur_Silva=mr-silva | V envoie=send | O vingt=twenty photos=photo de=of son=his chat=cat | T tous=all>every les=DEFINITE jours=day !
  questions:
    - Quand Nina et monsieur Silva s’entraînent-ils ensemble ? | Tous les samedis. | Tous les matins. | Tous les dimanches.
    - Que voit-on sur les photos de monsieur Silva ? | Son chat. | Son jardin. | La rivière.
