understatement:
  title: Dir menys per dir més
  patterns:
    double-negative:
      name: Afirmar negant el contrari
      shape:
        - no és inusual que S V
        - S no està mancat de …
      notes: double-negative understatement-with(no_és_pas_impossible)
      forms:
        - possible → no és impossible
        - conèixer → no desconèixer
    dry-irony:
      name: Parlar amb fina ironia
      shape:
        - S no V precisament C
        - S V de tot menys C
      notes: understatement-with(no_precisament) understatement-with(de_tot_menys)
  sentences:
    double-negative.1:
      say: V no=not és=be [ pas=EMPHASIS ] | C inusual=unusual@double-negative | L2 que=that-clause | S2 els=DEFINITE preus=price | V2 fluctuïn=fluctuate+SUBJUNCTIVE | T2 en=at aquesta=this època=time:una_època de=of l'~=DEFINITE any=year .
      clauses: 2=S
      also: T2 V C L2 (S2 V2) / V C L2 T2 (S2 V2) / V C L2 V2 S2 T2 / L2 S2 V2 T2 V C
      not: fluctuïn > fluctuen / fluctuar / fluctuaran @form-needed(SUBJUNCTIVE)
    double-negative.2:
      say: S la=DEFINITE seva=your+POLITE proposta=proposal | V no=not està=be:estar | C mancada=without:mancat_de@double-negative de=of mèrit=merit , | L2 però=but | V2 necessita=need+it | O2 un=INDEFINITE pressupost=budget més=more realista=realistic .
      clauses: 2=main
      not: mancada de > mancat de @adjective-agrees / mancada @word-needed(de) / mancada a @fixed-pair(mancada,de)
    double-negative.3:
      say: S una=INDEFINITE reconciliació=reconciliation entre=between les=DEFINITE dues=two famílies=family | V no=not és=be [ pas=EMPHASIS ] | C impossible=impossible@double-negative , | T ni_tan_sols=not+even ara=now .
      also: T , S V C / T V C S / V C S , T
    double-negative.4:
      say: V no=not puc=can+i | Vb dir=say | L2 que=that-clause | V2 no=not@double-negative senti=feel:sentir+i+SUBJUNCTIVE | O2 nostàlgia=nostalgia dels=of+DEFINITE [ meus=my ] anys=year d'~=of>as estudiant=student .
      clauses: 2=O
      not: no senti > senti no @negation-before-verb / no sentir / no sentint @form-needed(SUBJUNCTIVE)
    double-negative.5:
      say: V no=not desconeixem=unaware:desconèixer+we>we+be+unaware@double-negative [ pas=EMPHASIS ] | O els=DEFINITE riscos=risk d'~=of un=INDEFINITE viatge=journey tan=so-degree>such ardu=arduous .
    dry-irony.1:
      say: V2 perdre=lose+INFINITIVE | O2 tres=three paraigües=umbrella | T2 en=in una=one setmana=week | V no=not és=be | X precisament=precisely:precisament>hardly-ironic@understatement-with(no_precisament) | C [ una=INDEFINITE ] prova=proof de=of memòria=memory infal·lible=infallible .
      clauses: 2=S
      also: V2 (O2 T2) V (X C)
      not: perdre > perdent / perdut / perd @form-needed(INFINITIVE)
    dry-irony.2:
      say: S el=DEFINITE nostre=our hotel=hotel , entre=between l'~=DEFINITE aeroport=airport i=and l'~=DEFINITE autopista=highway , | V era=be+IMPERFECT | C de_tot_menys=anything-but@understatement-with(de_tot_menys) tranquil=tranquil .
      also: el nostre hotel, entre l'autopista i l'aeroport, era de tot menys tranquil.
      not: de_tot_menys > de_tot_però / de_res_menys / de_tot_sense @fixed-expression(de_tot_menys)
    dry-irony.3:
      say: M a_jutjar=judging-by pel=by+DEFINITE teu=your missatge=message , | S la=DEFINITE brevetat=brevity | V no=not és=be | X precisament=precisely:precisament>exactly@understatement-with(no_precisament) | C el=DEFINITE teu=your punt_fort=strong-point .
      also: M , S V C , X / S V X C , M / S , M , V X C / M , C V X S
    dry-irony.4:
      say: S dues=two pastanagues=carrot i=and una=INDEFINITE patata=potato freda=cold | V no=not són=be | X precisament=precisely:precisament>hardly-ironic@understatement-with(no_precisament) | C un=INDEFINITE sopar=dinner opulent=opulent .
      also:
        - S V C , X
        - una patata freda i dues pastanagues no són precisament un sopar opulent.
        - dues pastanagues i una patata freda no són precisament un opulent sopar.
      not: no són precisament > no són precises / no són precís @adverb-with(-ment) / no estan precisament @word-for-this-sense(ser,estar)
    dry-irony.5:
      say: S la=DEFINITE seva=her explicació=explanation , | Cb@aside-after-phrase plena=full d'~=of argot=jargon tècnic=technical , | V era=be+IMPERFECT | C de_tot_menys=anything-but@understatement-with(de_tot_menys) útil=helpful | M per_a=for>to un=INDEFINITE principiant=beginner .
      also: M , S , Cb , V C / Cb , S V C M / S , Cb , M V C
    story.1:
      say: T després_d'~=after hores=hour de=of feina=work-noun minuciosa=painstaking , | S l'~=DEFINITE Omar=omar | V va=PAST servir=serve | R a=to la=DEFINITE Sara=sara | O un=INDEFINITE pastís=cake d'~=of aniversari=birthday completament=completely negre=black .
    story.2:
      say: V no=not és=be+it | X precisament=precisely:precisament>hardly-ironic | C una=INDEFINITE obra_mestra=masterpiece , | L2 però=but | S2 la=DEFINITE part=part del=of+DEFINITE mig=middle | V2 no=not està=be:estar | C2 del_tot=entirely mancada=without:mancat_de de=of gust=flavor .
      clauses: 2=main
    story.3:
      say: C indignat=indignant , | S l'~=DEFINITE Omar=omar | V va=PAST intentar=try | Vb@second-verb-follows tallar=cut ~-ne=of+it | O un=INDEFINITE tros=piece>slice , | L2 i=and | S2 el=DEFINITE ganivet=knife | V2 es=REFLEXIVE va=PAST trencar=break-intransitive .
      clauses: 2=main
    story.4:
      say: T llavors=then | V@verb-before-new-subject va=PAST arribar=arrive | S en=DEFINITE Tom=tom | M amb=with un=INDEFINITE pastís=cake impecable=impeccable , | O2 que=RELATIVE | S2 la=DEFINITE Sara=sara | V2 havia=PAST_PERFECT encarregat=order:encarregar | T2 una=one setmana=week abans=beforehand .
      clauses: 2=in-M
    story.5:
      say: T després_de=after deu=ten anys=year de=of matrimoni=marriage , | X@aside-after-phrase estimat=dear meu=my , | S aquesta=this calamitat=calamity | V no=not era=be+IMPERFECT | C del_tot=wholly inesperada=unexpected .
  questions:
    - Què va passar quan l'Omar va intentar tallar el pastís? | Es va trencar el ganivet. | Va caure el plat. | Es va fer mal al dit.
    - Per què va portar un pastís, en Tom? | La Sara l'havia encarregat. | L'Omar li havia demanat ajuda. | Havia sobrat al restaurant.

speeches:
  title: Discursos
  patterns:
    rhetorical-question:
      name: Fer una pregunta que no demana resposta
      shape:
        - qui no V mai … ?
        - de què serveix S … ?
        - com podria Vb … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Equilibrar dos contraris
      shape:
        - S V … , però V …
        - no V per … , sinó per …
      notes: parallel-halves contrast-with(però) fixed-pair(no,sinó)
  sentences:
    rhetorical-question.1:
      say: S qui=who@rhetorical-question de=of>among nosaltres=we | V no=not ha=PERFECT sucumbit=succumb | T mai=never | O a=to la=DEFINITE temptació=temptation | L2 d'~=of | V2 ajornar=postpone+INFINITIVE | O2 una=INDEFINITE tasca=task difícil=difficult ?
      clauses: 2=in-O
      also:
        - S T V O L2 V2 O2
        - qui de nosaltres no ha mai sucumbit a la temptació d'ajornar una tasca difícil?
        - qui de nosaltres mai ha sucumbit a la temptació d'ajornar una tasca difícil?
        - S V O L2 V2 O2 ~T
      not: qui de > què de @word-for-this-sense(qui,què) / que de @word-for-this-sense(qui,que) / qui @word-needed(de)
    rhetorical-question.2:
      say: O què=what@rhetorical-question | V pensarà=think+FUTURE | M de=of>about nosaltres=we | S la=DEFINITE posteritat=posterity | L2 si=if | V2 malbaratem=squander+we | O2 tot=everything | O3 el_que=RELATIVE | V3 hem=PERFECT+we heretat=inherit ?
      clauses: 3=in-O2
      also: O V S M L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , O V (M S)
    rhetorical-question.3:
      say: M de=of què=what@rhetorical-question | V serveix=work-function:servir>use-benefit+be | S un=INDEFINITE gran=great-degree talent=talent | Mb sense=without [ la=DEFINITE ] tenacitat=tenacity | L2 per=so-that:per | V2 acabar=finish+INFINITIVE | O2 la=DEFINITE feina=work-noun ?
      clauses: 2=in-Mb
      also: Mb L2 V2 O2 , M V S
      not: de què > què @verb-takes-preposition(servir,de) / de que @word-for-this-sense(què,que) / de quin @word-for-this-sense(què,quin)
    rhetorical-question.4:
      say: M com=how@rhetorical-question | V podria=can+i+CONDITIONAL | Vb tolerar=condone | O un=INDEFINITE comportament=behavior tan=so-degree>such despietat=callous | L2 i=and | V2 continuar=continue>nevertheless | V2b anomenant=call-name+GERUND | O2@pronoun-attached-after-verb ~-me=self | C2 metgessa=doctor+FEMININE ?
      clauses: 2=main
    rhetorical-question.5:
      say: X de_debò=really:de_debò@rhetorical-question | V creuen=believe+you-plural+POLITE | L2 que=that-clause | S2 l'~=DEFINITE aigua=water neta=clean | V2 és=be | X2 [ només=only ] | C2 una=INDEFINITE mercaderia=commodity com=like-similar qualsevol=any altra=other ?
      clauses: 2=O
      also: (X V) L2 S2 (V2 X2) C2
      not: creuen que > creuen @word-needed(que) / creus que @form-matches-listener / creuen de que @word-not-needed(de)
    balanced-opposites.1:
      say: S la=DEFINITE confiança=trust-noun | V es=PASSIVE construeix=build | T al_llarg_de=along>during molts=many anys=year , | L2 però=but@parallel-halves | V2 es=PASSIVE perd=lose | T2 en=in segons=second-time .
      clauses: 2=main
      also: S V T , L2 T2 V2
      not: però es perd > sinó es perd @word-for-this-sense(però,sinó) / però perd @word-needed(es) / però es perden @verb-agrees
    balanced-opposites.2:
      say: S la=DEFINITE fama=fame | V és=be | C sorollosa=noisy>loud i=and efímera=ephemeral , | L2 mentre_que=whereas@parallel-halves | S2 l'~=DEFINITE amistat=friendship veritable=genuine | V2 és=be | C2 silenciosa=quiet:silenciós i=and duradora=lasting .
      also:
        - L2 S V C , S2 V2 C2 / S2 V2 C2 , L2 S V C / L2 S2 V2 C2 , S V C
        - la fama és efímera i sorollosa, mentre que l'amistat veritable és duradora i silenciosa.
        - la fama és efímera i sorollosa, mentre que l'amistat veritable és silenciosa i duradora.
        - la fama és sorollosa i efímera, mentre que l'amistat veritable és duradora i silenciosa.
    balanced-opposites.3:
      say: X no=not | V hem=PERFECT+we vingut=come | L2 a=to>so-that | V2 lamentar=lament+INFINITIVE | O2 el=DEFINITE passat=past-noun , | L3 sinó=but-rather@parallel-halves a=to>so-that | V3 preparar=prepare+INFINITIVE | O3 el=DEFINITE futur=future .
      clauses: 3=beside-2
      also:
        - V X L2 V2 O2 , L3 V3 O3
        - hem vingut a preparar el futur, no a lamentar el passat.
      not: sinó > però @word-for-this-sense(sinó,però) / si_no @word-for-this-sense(sinó,si_no) / sinó que @word-not-needed(que)
    balanced-opposites.4:
      say: M en=in solitud=solitude | V vaig=PAST+i aprendre=learn | Vb a=to entendre=understand | O@pronoun-attached-after-verb ~'m=self , | L2 i=and@parallel-halves | M2 en=in companyia=companionship | V2 [ vaig=PAST+i aprendre=learn ] | V2b a=to entendre=understand | O2 els=DEFINITE altres=other .
      clauses: 2=main
      also:
        - (M V-Vb-O) , L2 (M2 V2-V2b-O2)
        - M V Vb O ; M2 V2 V2b O2 ~L2
      not: a entendre els > entendre els / de entendre els @verb-takes-preposition(aprendre,a) / a entenent els @parallel-halves
    balanced-opposites.5:
      say: M amb=with cada=every nou=new amic=friend , | S les=DEFINITE [ nostres=our ] penes=sorrow | V minven=diminish | L2 i=and@parallel-halves | S2 les=DEFINITE [ nostres=our ] alegries=joy | V2 es=REFLEXIVE multipliquen=multiply .
      clauses: 2=main
      also:
        - M , V S L2 V2 S2 / S V L2 S2 V2 M / M , S2 V2 L2 S V
        - amb cada amic nou, les nostres penes minven i les nostres alegries es multipliquen.
    story.1:
      say: S la=DEFINITE ciutat=town | V tenia_previst=plan-verb+IMPERFECT | Vb enderrocar=demolish | O el=DEFINITE vell=old pont=bridge ruïnós=derelict , | L2 i=and per_això=so | S2 el=DEFINITE senyor_Silva=mr-silva | V2 es=REFLEXIVE va=PAST aixecar=stand-up | L3 per=so-that:per | V3 parlar=speak+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: S qui=who>which de=of vostès=you-plural+POLITE | V no=not va=PAST aprendre=learn | Vb a=to pescar=fish-verb , | T de=as petit=small>child , | P des_d'~=from aquell=that pont=bridge ?
    story.3:
      say: S ell=it | O ens=we | V va=PAST sostenir=support | T en=in la=DEFINITE nostra=our joventut=youth , | L2 i=and | S2 nosaltres=we | O2 l'~=it | V2 hem=must de=must+PART | V2b sostenir=support | T2 en=in la=DEFINITE seva=its vellesa=old-age .
      clauses: 2=main
    story.4:
      say: T després_d'~=after un=INDEFINITE aplaudiment=applause eixordador=resounding , | S algú=someone | V va=PAST preguntar=ask | T2 quant_de_temps=how-long | V2 es=IMPERSONAL trigaria=take-time+CONDITIONAL | V2b a=to planificar=plan-verb:planificar | O2 les=DEFINITE reparacions=repair-noun .
      clauses: 2=O
    story.5:
      say: S el=DEFINITE senyor_Silva=mr-silva | V va=PAST treure=take-out>take | P de=from la=DEFINITE bossa=bag | O els=DEFINITE plànols=technical-drawing meticulosos=meticulous | O2 que=RELATIVE | V2 havia=PAST_PERFECT+he acabat=finish | T2 vint=twenty anys=year abans=earlier .
      clauses: 2=in-O
  questions:
    - Què va recordar el senyor Silva als qui l'escoltaven? | Com van aprendre a pescar. | Com anaven a escola. | Una gran inundació.
    - Què portava a la bossa? | Els plànols de les reparacions. | Fotografies de la seva dona. | Una pedra del pont.

contracts:
  title: Contractes
  patterns:
    rights-and-duties:
      name: Establir drets i deures
      shape:
        - S té dret a Vb
        - S està obligat a Vb
      notes: formal-right-with(tenir_dret_a) formal-duty-with(estar_obligat_a)
      forms:
        - pot → té dret a
        - ha de → està obligat a, té el deure de
    remote-condition:
      name: Preveure un cas poc probable
      shape:
        - en cas que S V , S V+à
        - en cas de … , S V+à
      notes: remote-condition-with(en_cas_que) verb-form-after(en_cas_que,SUBJUNCTIVE)
  sentences:
    rights-and-duties.1:
      say: S el=DEFINITE llogater=tenant | V té=have>be dret=right-entitlement>entitled@formal-right-with(tenir_dret_a) | Vb a=to utilitzar=use:utilitzar | O el=DEFINITE jardí=garden | L2 i=and | V2 està=be:estar obligat=obliged@formal-duty-with(estar_obligat_a) | V2b a=to mantenir=maintain | O2 ~-lo=it .
      clauses: 2=main
      not: obligat a > obligat @word-needed(a) / obligat per @formal-duty-with(estar_obligat_a) / obligada a @adjective-agrees
    rights-and-duties.2:
      say: S tots=all els=DEFINITE empleats=employee | V estan=be:estar obligats=obliged>require@formal-duty-with(estar_obligat_a) | Vb a=to atenir=adhere ~-se=REFLEXIVE | O a=to les=DEFINITE rigoroses=stringent normes=rule de=of seguretat=safety del=of+DEFINITE laboratori=laboratory .
      also:
        - tots els empleats estan obligats a atenir-se a les normes de seguretat rigoroses del laboratori.
        - tots els empleats estan obligats a atenir-se a les normes rigoroses de seguretat del laboratori.
      not: estan obligats > estan obligat @adjective-agrees / està obligats @verb-agrees / tenen obligats @formal-duty-with(estar_obligat_a)
    rights-and-duties.3:
      say: S el=DEFINITE contracte=contract | V estipula=stipulate@formal-duty-with(estipular_que) | L2 que=that-clause | V2 hem=must+we de=must+PART | V2b pagar=pay | O2 cada=every factura=invoice | T2 en_el_termini_de=within trenta=thirty dies=day .
      clauses: 2=O
      also: S V L2 (T2 V2 V2b O2 / V2 V2b T2 O2)
    rights-and-duties.4:
      say: M com_a=as única=sole beneficiària=beneficiary+FEMININE , | S [ vostè=you+POLITE ] | V té=have | O dret=right-entitlement@formal-right-with(tenir_dret_a) | Vb a=to acceptar=accept o=or rebutjar=reject>refuse | Ob l'~=DEFINITE herència=inheritance .
      also:
        - S , M , V O Vb Ob / S V O Vb Ob M
        - com a beneficiària única, vostè té dret a acceptar o rebutjar l'herència.
        - com a única beneficiària, vostè té dret a rebutjar o acceptar l'herència.
      not: té dret a > té dret @word-needed(a) / té dreta a @word-for-this-sense(dret,dreta) / és dret a @formal-right-with(tenir_dret_a)
    rights-and-duties.5:
      say: S tot=all>every participant=participant | V té=have | O dret=right-entitlement@formal-right-with(tenir_dret_a) a=to l'~=DEFINITE anonimat=anonymity , | O2 que=RELATIVE | S2 els=DEFINITE investigadors=researcher | V2 tenen=have | O2b el=DEFINITE deure=duty@formal-duty-with(tenir_el_deure_de) | V2b de=of protegir=protect .
      clauses: 2=in-O
    remote-condition.1:
      say: L2 en_cas_que=if:en_cas_que@remote-condition-with(en_cas_que) | S2 qualsevol=any de=of les=DEFINITE parts=party-contract | V2 no=not>fail-to compleixi=fulfill+SUBJUNCTIVE | O2 les=DEFINITE [ seves=its ] obligacions=obligation contractuals=contractual , | S l'~=DEFINITE acord=agreement | V s'~=REFLEXIVE extingirà=end-verb:extingir-se+FUTURE | T immediatament=immediately .
      also: S V T L2 S2 V2 O2 / S , L2 S2 V2 O2 , V T / L2 S2 V2 O2 , V T S
      not: compleixi > compleix / complirà / compliria @verb-form-after(en_cas_que,SUBJUNCTIVE)
    remote-condition.2:
      say: L2 en_cas_que=if:en_cas_que@remote-condition-with(en_cas_que) | V2 no=not>fail-to retorni=repay+you+POLITE+SUBJUNCTIVE | O2 el=DEFINITE préstec=loan | T2 a_temps=on-time , | V@verb-before-new-subject es=REFLEXIVE meritaran=accrue+FUTURE | S interessos=interest-money addicionals=additional .
      also: L2 V2 T2 O2 , V S / V S L2 V2 (O2 T2)
      not: retorni > retorna / retornarà / retornar @verb-form-after(en_cas_que,SUBJUNCTIVE)
    remote-condition.3:
      say: M en=in el=DEFINITE cas=case@remote-condition-with(en_el_cas_improbable_de) improbable=unlikely d'~=of un=INDEFINITE litigi=dispute , | S una=INDEFINITE experta=expert+FEMININE independent=independent | V farà_de_mediadora=mediate+FUTURE .
      also: (S V) M / M , V S
    remote-condition.4:
      say: L2 en_cas_que=if:en_cas_que@remote-condition-with(en_cas_que) | V2@verb-before-new-subject sorgeixi=arise+SUBJUNCTIVE | S2 algun=some>any dubte=doubt-noun | M2 sobre=about l'~=DEFINITE autenticitat=authenticity del=of+DEFINITE quadre=painting , | V reemborsarem=refund-verb+we+FUTURE | O el=DEFINITE preu=price íntegre=whole:íntegre .
      also:
        - V O L2 V2 S2 M2
        - en cas que sorgeixi algun dubte sobre l'autenticitat del quadre, reemborsarem íntegre el preu.
      not: sorgeixi > sorgeix / sorgirà / sorgiria @verb-form-after(en_cas_que,SUBJUNCTIVE)
    remote-condition.5:
      say: L2 en_el_supòsit_que=if:en_el_supòsit_que@remote-condition-with(en_el_supòsit_que) | S2 els=DEFINITE compradors=buyer | V2 desistissin=withdraw+PAST+SUBJUNCTIVE | O2 de=from la=DEFINITE compravenda=sale:la_compravenda , | V perdrien=forfeit+they+CONDITIONAL | M irrevocablement=irrevocably | O la=DEFINITE paga_i_senyal=deposit .
      also: L2 S2 V2 O2 , V O M / S2 V (M O) L2 V2 O2 / L2 V2 O2 , S2 V (M O)
    story.1:
      say: L2 abans_de=before | V2 deixar=leave-behind+INFINITIVE | O2 el=DEFINITE gat=cat | M2 amb=with la=DEFINITE Mia=mia , | S el=DEFINITE senyor_Silva=mr-silva | R li=she | V va=PAST lliurar=hand-verb | O un=INDEFINITE contracte=contract detallat=detailed .
    story.2:
      say: S el=DEFINITE gat=cat | V té=have>be dret=right-entitlement>entitled | O al=to+DEFINITE sofà=sofa , | L2 i=and | S2 vostè=you+POLITE | V2 està=be:estar obligada=obliged | V2b a=to servir=serve | O2 l'~=DEFINITE esmorzar=breakfast | T2 a=at les=DEFINITE cinc=five .
      clauses: 2=main
    story.3:
      say: L2 en_cas_que=if:en_cas_que | S2 vostè=you+POLITE | V2 no=not>fail-to es=REFLEXIVE desperti=wake-up+SUBJUNCTIVE , | S el=DEFINITE gat=cat | V expressarà=express+FUTURE | O la=DEFINITE seva=its queixa=grievance | M sense=without demora=delay:la_demora .
    story.4:
      say: S la=DEFINITE Mia=mia | V va=PAST obeir=obey | M diligentment=diligently , | L2 i=and | T2 en=in>for tota=all>whole una=INDEFINITE setmana=week | V2 no=not va=PAST+she arribar=arrive>be+arrive | T2b mai=never | T2c tard=late-adv>late .
      clauses: 2=main
    story.5:
      say: L2 quan=when-link | S2 el=DEFINITE senyor_Silva=mr-silva | V2 va=PAST tornar=return , | S els=DEFINITE clients=client de=of la=DEFINITE Mia=mia>her , astorats=astonished , | R li=he | V van=PAST suplicar=beg | L3 que=that-clause | V3 prorrogués=prolong+PAST+SUBJUNCTIVE | O3 el=DEFINITE contracte=contract .
      clauses: 3=O
  questions:
    - Què havia de fer la Mia segons el contracte? | Servir l'esmorzar a les cinc. | Regar el jardí. | Trucar cada vespre.
    - Per què volien els clients que el contracte continués? | La Mia per fi era puntual. | La Mia havia abaixat els preus. | Els agradava jugar amb el gat.

research:
  title: Recerca
  patterns:
    to-what-extent:
      name: Dir fins a quin punt és certa una cosa
      shape:
        - S V fins a quin punt S V
        - S V en la mesura que V
      notes: extent-with(fins_a_quin_punt) extent-with(en_la_mesura_que)
    denying-an-inference:
      name: Rebutjar una conclusió precipitada
      shape:
        - S no vol dir que S V
        - que S V no vol dir que V
      notes: deny-inference-with(no_vol_dir_que) verb-form-after(no_vol_dir_que,SUBJUNCTIVE)
  sentences:
    to-what-extent.1:
      say: S l'~=DEFINITE estudi=study-noun | V examina=examine | M2 fins_a=until>to quin=which punt=extent:el_punt@extent-with(fins_a_quin_punt) | S2 la=DEFINITE falta=lack-noun de=of son=sleep-noun | V2 afecta=affect | O2 la=DEFINITE capacitat=ability cognitiva=cognitive .
      clauses: 2=O
      also: S V M2 V2 S2 O2
      not: quin > què / qual @fixed-expression(fins_a_quin_punt) / quina @word-agrees-with(quin,punt)
    to-what-extent.2:
      say: T encara=yet | V no=not sabem=know+we | M2 fins_a=until>to quin=which punt=extent:el_punt@extent-with(fins_a_quin_punt) | S2 el=DEFINITE soroll=noise | V2 dificulta=hinder | O2 la=DEFINITE comunicació=communication entre=between [ les=DEFINITE ] balenes=whale .
      clauses: 2=O
      also: (T V) M2 (S2 V2) O2
      not: fins_a quin > fins_a què / fins_que quin / fins_a quant @fixed-expression(fins_a_quin_punt)
    to-what-extent.3:
      say: S una=INDEFINITE hipòtesi=hypothesis | X només=only | V és=be | C útil=useful | L2 en=in la=DEFINITE mesura=extent@extent-with(en_la_mesura_que) que=that-clause | V2 es=PASSIVE pot=can | V2b posar_a_prova=test-verb .
      also:
        - S V (C X) L2 V2 V2b / X L2 V2 V2b , S V C
        - X V C S L2 V2 V2b
    to-what-extent.4:
      say: V havia=PAST_PERFECT+i subestimat=underestimate | M2 fins_a=until>to quin=which punt=extent:el_punt>degree@extent-with(fins_a_quin_punt) | S2 els=DEFINITE meus=my [ propis=own ] prejudicis=preconception | V2 podien=can+IMPERFECT | V2b esbiaixar=skew | O2 els=DEFINITE resultats=result .
      clauses: 2=O
      also: V M2 V2 V2b O2 S2
    to-what-extent.5:
      say: M en=in>to quina=which mesura=extent@extent-with(en_quina_mesura) | S la=DEFINITE precisió=accuracy de=of les=DEFINITE seves=your+POLITE previsions=forecast | V depèn=depend | O de=of>on [ les=DEFINITE ] dades=data meteorològiques=meteorological locals=local ?
      also: M V (S O) / S , M V O
      not: quina > quin @word-agrees-with(quina,mesura) / què / qual @fixed-expression(en_quina_mesura)
    denying-an-inference.1:
      say: S una=INDEFINITE correlació=correlation entre=between dues=two coses=thing | V no=not vol_dir=mean@deny-inference-with(no_vol_dir_que) | L2 que=that-clause | S2 [ l'~=DEFINITE ] una=one | V2 causi=cause+SUBJUNCTIVE | O2 l'~=DEFINITE altra=other .
      clauses: 2=O
      not: causi > causar / causant / causat @verb-form-after(no_vol_dir_que,SUBJUNCTIVE)
    denying-an-inference.2:
      say: L2 [ el=DEFINITE sol=only-adj:sol>only fet=fact ] que=that-clause>because | S2 un=INDEFINITE professor=professor eminent=eminent | V2 defensi=support:defensar+SUBJUNCTIVE | O2 una=INDEFINITE teoria=theory | V no=not vol_dir=mean@deny-inference-with(no_vol_dir_que) | L3 que=that-clause | V3 sigui=be+it+SUBJUNCTIVE | C3 correcta=correct .
      clauses: 2=S 3=O
      also:
        - el sol fet que un eminent professor defensi una teoria no vol dir que sigui correcta.
        - el fet que un professor eminent defensi una teoria no vol dir que sigui correcta.
    denying-an-inference.3:
      say: S el=DEFINITE canvi=change-noun | V és=be | C gairebé=almost imperceptible=imperceptible , | L2 però=but | M2 d'~=from això=that | V2 no=not es=REFLEXIVE desprèn=follow-logically@deny-inference-with(no_es_desprèn_que) | L3 que=that-clause | O3 el=it | V3 puguem=can+we+SUBJUNCTIVE | V3b ignorar=ignore .
      clauses: 2=main 3=S2
      also: S V C , L2 V2 M2 L3 O3 V3 V3b
      not: puguem > poder / podent @form-needed(SUBJUNCTIVE) / puguem de @word-not-needed(de)
    denying-an-inference.4:
      say: V2 haver=PERFECT+INFINITIVE trobat=find | O2 aquests=this objectes=object>artifact | P2 aquí=here | V no=not demostra=prove@deny-inference-with(no_demostra_que) | L3 que=that-clause | V3 es=PASSIVE fabriquessin=make:fabricar+they+PAST+SUBJUNCTIVE | P3 aquí=here .
      clauses: 2=S 3=O
      also: V2 P2 O2 V L3 V3 P3
      not: fabriquessin > fabriqués @verb-agrees / fabricar / fabricats @form-needed(SUBJUNCTIVE)
    denying-an-inference.5:
      say: M d'~=from unes=INDEFINITE proves=evidence tan=so-degree>such minses=meager | V no=not es=one-general pot=can | Vb concloure=conclude@deny-inference-with(no_es_pot_concloure_que) | L2 que=that-clause | S2 aquest=this additiu_alimentari=food-additive | V2 sigui=be+SUBJUNCTIVE | C2 inofensiu=harmless .
      clauses: 2=O
      also: V Vb M L2 S2 V2 C2 / V Vb L2 S2 V2 C2 M
    story.1:
      say: S la=DEFINITE Nina=nina | V mesurava=measure+IMPERFECT | M2 fins_a=until>to quin=which punt=extent:el_punt | S2 el=DEFINITE color=color | V2 influeix=influence-verb | O2 en=in el=DEFINITE comportament=behavior de=of les=DEFINITE abelles=bee .
      clauses: 2=O
    story.2:
      say: S els=DEFINITE resultats=result | V semblaven=seem+IMPERFECT | C inequívocs=unequivocal , | L2 ja_que=because:ja_que | S2 gairebé=almost totes=all>every les=DEFINITE abelles=bee | V2 volaven=fly+IMPERFECT | P2 cap_a=toward les=DEFINITE flors=flower blaves=blue del_costat_de=next-to la=DEFINITE tanca=fence de=of la=DEFINITE Sara=sara .
    story.3:
      say: S el=DEFINITE fet=fact | L2 que=that-clause | V2 s'~=REFLEXIVE apleguin=gather+they+SUBJUNCTIVE | P2 allà=there | V no=not demostra=prove | L3 que=that-clause | V3 prefereixin=prefer+they+SUBJUNCTIVE | O3 el=DEFINITE blau=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V va=PAST resultar=turn-out | L2 que=that-clause | S2 la=DEFINITE filleta=daughter+small de=of la=DEFINITE Sara=sara | V2 havia=PAST_PERFECT estat=PROGRESSIVE servint=serve | M2 d'amagat=surreptitiously | O2 aigua=water amb=with sucre=sugar | R2 a=to les=DEFINITE abelles=bee .
      clauses: 2=S
    story.5:
      say: S la=DEFINITE Nina=nina | V va=PAST revisar=revise | O la=DEFINITE metodologia=methodology | L2 i=and , | P2 a=in l'~=DEFINITE article=article publicat=publish , | V2 va=PAST donar_les_gràcies=thank | R2 a=to la=DEFINITE seva=her col·lega=colleague:el_col·lega més=most jove=young .
      clauses: 2=main
  questions:
    - Per què s'aplegaven les abelles al costat de la tanca? | Una nena els donava aigua amb sucre. | Preferien les flors blaves. | No hi feia vent.
    - A qui va donar les gràcies la Nina a l'article? | A la filla de la Sara. | Al seu professor. | Al senyor Silva.

diplomacy:
  title: Diplomàcia
  patterns:
    softened-disagreement:
      name: Discrepar amb delicadesa
      shape:
        - em pregunto si S no V+ia
        - potser V , però S V
      notes: soften-with(em_pregunto_si) soften-with(potser) soften-with(podria)
    tactful-refusal:
      name: Dir que no amb tacte
      shape:
        - tot i que V , em temo que V
        - V+ia de bon grat , però V
      notes: tactful-refusal-with(em_temo_que) tactful-refusal-with(malauradament) soften-with(preferiria)
  sentences:
    softened-disagreement.1:
      say: X amb_tots_els_respectes=with-all-due-respect , | V em=REFLEXIVE pregunto=wonder+i@soften-with(em_pregunto_si) | L2 si=whether | S2 aquesta=this tàctica=tactic | V2 [ no=not ] podria=may+CONDITIONAL | V2b ser=be | C2 una_mica=somewhat contraproduent=counterproductive .
      clauses: 2=O
      also: V , X , L2 S2 V2 V2b C2 / V L2 S2 V2 V2b C2 , X
      not: si > que / què @indirect-question-with(si) / sí @word-for-this-sense(si,sí)
    softened-disagreement.2:
      say: V entenc=understand+i | O la=DEFINITE teva=your frustració=frustration , | L2 però=but | V2 no=not estic=be:estar+i | C2 segur=certain@soften-with(no_estic_segur_que) | L3 que=that-clause | V3 actués=act+he+PAST+SUBJUNCTIVE | M3 amb=with>because-of malícia=malice .
      clauses: 2=main 3=O2
      not: que actués > de que actués @word-not-needed(de) / que actuar @form-needed(SUBJUNCTIVE) / actués @word-needed(que)
    softened-disagreement.3:
      say: X potser=perhaps>may+quite-possibly@soften-with(potser) [ sí_que=EMPHASIS ] | V tens=have+you>be+you | O raó=reason>right-person , | L2 però=but | X2 no=not | O2 ens=we | V2@verb-after-clitics ajudaria=help+CONDITIONAL | M2 més=more | S2 un=INDEFINITE to=tone més=more conciliador=conciliatory ?
      clauses: 2=main
      also: X V O , L2 S2 X2 O2 V2 M2
    softened-disagreement.4:
      say: S [ nosaltres=we ] | V veiem=see+we | O la=DEFINITE qüestió=matter | M d'~=of una=INDEFINITE manera=way una_mica=slightly@soften-with(una_mica) diferent=different>differently , | L2 ja_que=because:ja_que | S2 la=DEFINITE rendibilitat=profitability | V2 no=not és=be | C2 la=DEFINITE nostra=our única=sole preocupació=concern .
      also: L2 S2 V2 C2 , S V (O M) / S V M O , L2 S2 V2 C2
    softened-disagreement.5:
      say: X potser=perhaps@soften-with(potser) | V m'~=REFLEXIVE equivoco=be+mistaken+i , | L2 però=but | S2 aquestes=this xifres=figure-number | V2 no=not semblen=seem | V2b corroborar=substantiate | O2 la=DEFINITE seva=your+POLITE afirmació=claim-noun .
      clauses: 2=main
      not: equivoco > equivoqui / equivocar / equivocant @verb-form-after(potser,INDICATIVE)
    tactful-refusal.1:
      say: L2 tot_i_que=although | V2 agraeixo=appreciate+i [ molt=much ] | O2 la=DEFINITE seva=your+POLITE generosa=generous proposta=proposition , | V [ em=REFLEXIVE ] temo=fear-verb+i>regret+i@tactful-refusal-with(em_temo_que) | L3 que=that-clause | O3 [ l'~=it ] | V3 he=must+i de=must+PART | V3b declinar=decline .
      clauses: 3=O
      also:
        - V L3 O3 V3 V3b , L2 V2 O2
        - tot i que agraeixo molt la seva proposta generosa, em temo que l'he de declinar.
        - V2 O2 , L2 V L3 O3 V3 V3b
      not: temo que > temo @word-needed(que) / temo de que @word-not-needed(de) / tem que @verb-agrees
    tactful-refusal.2:
      say: V lamentem=regret+we@tactful-refusal-with(lamentem) | V2 no=not estar=be:estar+INFINITIVE | C2 en_condicions=able:en_condicions | V2b de=of subvencionar=subsidize | O2 el=DEFINITE seu=your+POLITE festival=festival | T2 aquest=this any=year .
      clauses: 2=O
      also: (T2 V) V2 C2 V2b O2 / V V2 C2 (T2 V2b) O2
      not: no estar > no estem / no estant @form-needed(INFINITIVE) / estar no @negation-before-verb
    tactful-refusal.3:
      say: S la=DEFINITE vostra=your confiança=trust-noun | O em=i | V commou=touched:commoure , | L2 però=but | V2 preferiria=prefer+i+CONDITIONAL@soften-with(preferiria) | V2b no=not fer=do>act | C2 d'~=of>as intermediària=intermediary+FEMININE .
      clauses: 2=main
      also: O V S , L2 V2 V2b C2
    tactful-refusal.4:
      say: V editaria=edit+i+CONDITIONAL | M de_bon_grat=gladly | O l'~=DEFINITE antologia=anthology , | L2 però=but | X2 malauradament=unfortunately@tactful-refusal-with(malauradament) | V2 tinc=have+i>be | O2 l'~=DEFINITE agenda=schedule:una_agenda | C2 plena=full .
      clauses: 2=main
      also: (M V O / V (M O)) , L2 (X2 V2 (O2 C2) / V2 O2 C2 , X2)
      not: editaria > edités / editi / editant @form-needed(CONDITIONAL)
    tactful-refusal.5:
      say: L2 tot_i_que=although | V2 no=not som=be+we | C2 contraris=averse | M2 a=to una=INDEFINITE futura=future-adj col·laboració=collaboration , | X malauradament=unfortunately@tactful-refusal-with(malauradament) | V no=not podem=can+we | Vb acceptar=accept | O aquestes=this condicions=terms .
      also:
        - X V Vb O , L2 V2 C2 M2 / L2 V2 C2 M2 , V Vb O , X / X , L2 V2 C2 M2 , V Vb O
        - tot i que no som contraris a una col·laboració futura, malauradament no podem acceptar aquestes condicions.
        - V2 C2 M2 , L2 X V Vb O
    story.1:
      say: S l'~=DEFINITE Omar=omar , | S2 que=RELATIVE | V2 es=self considerava=consider-regard+IMPERFECT | C2 un=INDEFINITE virtuós=virtuoso de=of la=DEFINITE guitarra=guitar , | V es=REFLEXIVE va=PAST oferir=offer | Vb a=to tocar=play-music | T cada=every vespre=evening | P al=in+DEFINITE restaurant=restaurant d'~=of en=DEFINITE Tom=tom .
      clauses: 2=in-S
    story.2:
      say: L2 tot_i_que=although | V2 valoro=value-verb+i molt=much | O2 la=DEFINITE teva=your oferta=offer-noun , | V no=not podria=can+i+CONDITIONAL pas=EMPHASIS | Vb privar=deprive | O la=DEFINITE teva=your família=family | M de=of la=DEFINITE teva=your companyia=companionship .
    story.3:
      say: V ets=be+you | C molt=very considerat=thoughtful , | L2 però=but | X2 potser=perhaps | V2 sobrevalores=overestimate+you | M2 una_mica=slightly | O2 el=DEFINITE nostre=our sacrifici=sacrifice .
      clauses: 2=main
    story.4:
      say: T finalment=finally , | S en=DEFINITE Tom=tom | V va=PAST confessar=confess | L2 que=that-clause | T2 una_vegada=once | S2 les=DEFINITE cançons=song malenconioses=melancholy de=of l'~=DEFINITE Omar=omar | V2 havien=PAST_PERFECT fet=CAUSATIVE | V2b plorar=cry | O2 dos=two clients=customer .
      clauses: 2=O
    story.5:
      say: T ara=now | S l'~=DEFINITE Omar=omar | X només=only | V toca=play-music | Tb a=at l'~=DEFINITE hora_de_tancar=closing-time , | L2 i=and | S2 els=DEFINITE clients=customer>guest | V2 es=REFLEXIVE dispersen=disperse | T2 en=in>within pocs=few minuts=minute .
      clauses: 2=main
  questions:
    - Per què en Tom va dir que no al principi? | Les cançons de l'Omar havien fet plorar uns clients. | L'Omar demanava massa diners. | El restaurant era massa petit.
    - Quan toca ara l'Omar? | A l'hora de tancar. | A l'hora de dinar. | Només als aniversaris.

literature:
  title: Literatura
  patterns:
    setting-a-scene:
      name: Situar una escena
      shape:
        - S V+ava P
        - P V+ava S
      notes: imperfective-for-ongoing place-first new-subject-last
    foreshadowing:
      name: Insinuar el que vindrà
      shape:
        - poc s'imaginava que S V+ia
        - T , S V+ia
        - S havia de Vb
      notes: foreshadow-with(-ia) foreshadow-with(havia_de) literary-form(fou)
      forms:
        - va canviar → canviaria, havia de canviar
        - va ser = fou
  sentences:
    setting-a-scene.1:
      say: S el=DEFINITE llac=lake | V espurnejava=shimmer+IMPERFECT@imperfective-for-ongoing | P al=in+DEFINITE clar_de_lluna=moonlight , | L2 i=and | S2 una=INDEFINITE campana=bell llunyana=distant | V2 ressonava=echo-verb+IMPERFECT | P2 per=through:per la=DEFINITE vall=valley .
      clauses: 2=main
      also:
        - (S V P / P (S V)) , L2 (S2 V2 P2 / P2 V2 S2)
        - el llac espurnejava al clar de lluna, i una llunyana campana ressonava per la vall.
      not: espurnejava > espurnejaven @verb-agrees / espurnejar / espurnegés @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P al=at+DEFINITE final=end de=of l'~=DEFINITE hort_de_fruiters=orchard | V@verb-before-new-subject s'~=REFLEXIVE alçava=stand:alçar-se+IMPERFECT@imperfective-for-ongoing | S@new-subject-last una=INDEFINITE casa=house austera=austere amb=with una=INDEFINITE escala=staircase de_fusta=wooden atrotinada=rickety .
      also:
        - S V P
        - al final de l'hort de fruiters s'alçava una casa austera amb una atrotinada escala de fusta.
        - al final de l'hort de fruiters s'alçava una austera casa amb una atrotinada escala de fusta.
        - al final de l'hort de fruiters s'alçava una casa austera amb una escala atrotinada de fusta.
        - al final de l'hort de fruiters s'alçava una austera casa amb una escala de fusta atrotinada.
      not: s'~ alçava > alçava @reflexive-verb(es) / s'~ alçaven @verb-agrees / es alçava @form-by-next-sound(s')
    setting-a-scene.3:
      say: P a_fora=outside-adv | V@verb-before-new-subject bufava=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last un=INDEFINITE vendaval=gale , | L2 mentre=while | P2 a_dins=inside-adv | S2 els=DEFINITE viatgers=traveler | V2 s'~=REFLEXIVE arraulien=huddle+IMPERFECT | P2b al_voltant_d'~=around una=INDEFINITE espelma=candle parpellejant=flicker .
      also: (P V S / S V P / V S P / P S V) , L2 (P2 S2 V2 / S2 V2 P2 / S2 P2 V2) P2b / L2 P V S , P2 S2 V2 P2b
    setting-a-scene.4:
      say: P ben=very:ben amunt=high-adv>high , damunt_de=over la=DEFINITE ciutat=town adormida=asleep>sleep , | S un=INDEFINITE mussol=owl solitari=solitary | V reposava=perch:reposar+IMPERFECT@imperfective-for-ongoing | Pb en=in>on un=INDEFINITE balcó=balcony de=of ferro=iron ornamentat=ornate .
      also:
        - S V Pb , P / P , Pb V S / P , V S Pb
        - ben amunt, damunt de la ciutat adormida, un solitari mussol reposava en un balcó de ferro ornamentat.
        - ben amunt, damunt de la ciutat adormida, un mussol solitari reposava en un ornamentat balcó de ferro.
        - ben amunt, damunt de la ciutat adormida, un mussol solitari reposava en un balcó ornamentat de ferro.
    setting-a-scene.5:
      say: S la=DEFINITE marea=tide | V baixava=ebb+IMPERFECT@imperfective-for-ongoing , | L2 i=and | S2 el=DEFINITE port=harbor buit=empty | V2 feia_olor=smell+IMPERFECT | M2 de=of sal=salt .
      clauses: 2=main
      also: V S , L2 S2 V2 M2 / S2 V2 M2 , L2 S V
      not: baixava > baixaven @verb-agrees / baixés / baixar @form-needed(IMPERFECT)
    foreshadowing.1:
      say: X@emphasis-first poc=little-amount>not | V [ s'~=REFLEXIVE ] imaginava=suspect:imaginar-se+she+IMPERFECT>know+she | L2 que=that-clause | S2 aquella=that>this fotesa=trifle | V2 canviaria=change+CONDITIONAL@foreshadow-with(canviaria) | O2 el=DEFINITE curs=course-direction de=of la=DEFINITE seva=her vida=life .
      clauses: 2=O
      not: canviaria > canviarà / canviï / canviant @foreshadow-with(canviaria)
    foreshadowing.2:
      say: T anys=year més_tard=later , | S [ ell=he ] | V recordaria=remember+CONDITIONAL@foreshadow-with(recordaria) | O el=DEFINITE seu=her somriure=smile-noun inescrutable=inscrutable | L2 i=and | T2 finalment=finally | V2 n'~=of+it>its entendria=understand+CONDITIONAL | O2 el=DEFINITE significat=meaning .
      clauses: 2=main
      also:
        - (T , S V O / S , T , V O / S V O T) L2 (T2 V2 O2 / V2 (T2 O2))
        - anys més tard, ell recordaria el seu inescrutable somriure i finalment n'entendria el significat.
      not: recordaria > recordés / recordi / recordant @foreshadow-with(recordaria)
    foreshadowing.3:
      say: S cap=none>nobody de=of nosaltres=we | V [ no=not ] sospitava=suspect+IMPERFECT | T [ aleshores=at-that-time ] | L2 que=that-clause | S2 aquella=that pluja=rain suau=gentle | V2 presagiava=herald+IMPERFECT@foreshadow-with(presagiava) | O2 la=DEFINITE inundació=flood del=of+DEFINITE segle=century .
      clauses: 2=O
      also:
        - (T S) V L2 S2 V2 O2
        - cap de nosaltres no sospitava aleshores que aquella suau pluja presagiava la inundació del segle.
    foreshadowing.4:
      say: S [ aquell=that>it ] | V havia=must+IMPERFECT@foreshadow-with(havia_de) de=must+PART | Vb ser=be | C el=DEFINITE seu=their últim=last estiu=summer juntes=together | T abans_de=before la=DEFINITE ruptura=rift entre=between les=DEFINITE [ seves=their ] famílies=family .
      also: T , S V Vb C
      not: havia de ser > havia ser @word-needed(de) / tenia que ser @foreshadow-with(havia_de) / havia de sent @verb-form-after(de,INFINITIVE)
    foreshadowing.5:
      say: T [ a_la_llarga=eventually ] , | S el=DEFINITE temps=time | R em=i | V donaria_la_raó=vindicate+CONDITIONAL@foreshadow-with(donaria) , | L2 però=but | T2 aquell=that vespre=evening | S2 el=DEFINITE meu=my advertiment=warning | V2 fou=PASSIVE+AORIST@literary-form(fou) rebut=receive | M2 amb=with burles=derision .
      clauses: 2=main
      also: (T , S R V / S , T , R V / S R V T) , L2 (T2 S2 V2 M2 / S2 V2 M2 T2 / S2 T2 V2 M2)
    story.1:
      say: S la=DEFINITE boira=fog | V s'~=REFLEXIVE estenia=lie:estendre's+IMPERFECT | P sobre=on>over el=DEFINITE riu=river , | L2 i=and | S2 una=INDEFINITE figura=figure-person desemparada=forlorn | V2 seia=sit+IMPERFECT | V3 esperant=wait+GERUND | O3 l'~=DEFINITE últim=last autobús=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V era=be+IMPERFECT | C en=DEFINITE Leo=leo , | V2@infinitive-first capficat=brood+PARTICIPLE | O2 en=in>about la=DEFINITE novel·la=novel | O3 que=RELATIVE | S3 nou=nine editorials=publisher | T3 ja=already | V3 havien=PAST_PERFECT rebutjat=reject .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: V es=REFLEXIVE va=PAST+he deixar=leave-behind | O el=DEFINITE manuscrit=manuscript | P al=at+DEFINITE banc=bench , | L2 sense=without>not | V2 saber=know+INFINITIVE | L3 que=that-clause | V3 li=he tornaria=return+it+CONDITIONAL | T3 abans_d'~=before>within una=one setmana=week .
      clauses: 3=O2
    story.4:
      say: S el=DEFINITE conductor=driver de=of l'~=DEFINITE autobús=bus | O el=it | V va=PAST trobar=find , | O2 el=it | V2 va=PAST+he llegir=read | T2 en_una_nit=overnight | L3 i=and | O3 el=it | V3 va=PAST+he passar=hand-verb:passar | R3 a=to la=DEFINITE seva=his filla=daughter , | S4 que=RELATIVE | V4 era=be+IMPERFECT | C4 editora=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S el=DEFINITE manuscrit=manuscript>it | V va=PAST tornar=return | M amb=with un=INDEFINITE contracte=contract i=and una=INDEFINITE nota=note del=from+DEFINITE conductor=driver , | S2 que=RELATIVE | V2 n'~=of+it exigia=demand+IMPERFECT | O2 una=INDEFINITE continuació=sequel .
      clauses: 2=in-M
  questions:
    - On es va deixar el manuscrit, en Leo? | En un banc. | A l'autobús. | A la biblioteca.
    - Qui era l'editora? | La filla del conductor. | La dona del conductor. | Una amiga de la Mia.

layers:
  title: Capes
  patterns:
    nested-clauses:
      name: Posar una idea dins d'una altra
      shape: S V que S que V … V O
      notes: nested-clauses that-clause-with(que) relative-with(que)
    the-aside:
      name: Intercalar un comentari
      shape: S , … , V C
      notes: aside-after-phrase extra-information
      forms:
        - tot s'ha de dir
        - per cert
        - si se'n pot dir així
  sentences:
    nested-clauses.1:
      say: V sospito=suspect+i | L2 que=that-clause | S2 l'~=DEFINITE home=man | S3 que=RELATIVE@nested-clauses | R3 ens=we | V3 va=PAST vendre=sell | O3 aquest=this rellotge=clock antic=antique | V2 [ es=REFLEXIVE ] va=PAST inventar=fabricate | O2 tota=all>whole la=DEFINITE història=story del=of+DEFINITE seu=its origen=origin .
      clauses: 2=O 3=in-S2
      also: sospito que l'home que ens va vendre aquest antic rellotge es va inventar tota la història del seu origen.
      not: home que > home qui @word-for-this-sense(que,qui) / home @word-needed(que) / home què @word-for-this-sense(que,què)
    nested-clauses.2:
      say: S la=DEFINITE conservadora=curator+FEMININE | V va=PAST admetre=admit | L2 que=that-clause | S2 el=DEFINITE gerro=vase | O3 que=RELATIVE@nested-clauses | V3 havia=PAST_PERFECT comprat=buy | S3 el=DEFINITE museu=museum | V2 era=be+IMPERFECT | C2 una=INDEFINITE còpia=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 O3 S3 V3 V2 C2
      not: gerro que > gerro @word-needed(que) / gerro què @word-for-this-sense(que,què) / gerro quin @relative-with(que)
    nested-clauses.3:
      say: V saps=know+you | L2 si=whether | S2 els=DEFINITE conductors=driver dels=of+DEFINITE camions=truck | S3 que=RELATIVE@nested-clauses | V3 van=PAST xocar=collide | T3 ahir=yesterday | T2 encara=still | V2 són=be | P2 a=in l'~=DEFINITE hospital=hospital ?
      clauses: 2=O 3=in-S2
      also: V L2 (S2 S3 (V3 T3) (T2 V2) P2 / T2 V2 P2 S2 S3 (V3 T3))
    nested-clauses.4:
      say: V estic=be:estar+i | C content=glad | L2 que=that-clause | S2 el=DEFINITE capítol=chapter | O3 que=RELATIVE@nested-clauses | S3 la=DEFINITE meva=my editora=editor+FEMININE | V3 considerava=consider-regard+IMPERFECT | C3 superflu=superfluous | V2 hagi=PERFECT+SUBJUNCTIVE esdevingut=become:esdevenir | C2 el=DEFINITE preferit=favorite dels=of+DEFINITE lectors=reader .
      clauses: 2=O 3=in-S2
      also: V C L2 S2 O3 V3 C3 S3 V2 C2
    nested-clauses.5:
      say: S els=DEFINITE metges=doctor | V adverteixen=warn | L2 que=that-clause | S2 les=DEFINITE persones=person>people | S3 que=RELATIVE@nested-clauses | V3 dormen=sleep | M3 [ massa=too ] poc=little-amount | V2 són=be | C2 més=more propenses=prone | M2 a=to [ les=DEFINITE ] infeccions=infection .
      clauses: 2=O 3=in-S2
      not: que dormen > qui dormen @word-for-this-sense(que,qui) / que dorm @verb-agrees / dormen @word-needed(que)
    the-aside.1:
      say: S la=DEFINITE decisió=decision , | X@aside-after-phrase tot=everything s'~=PASSIVE ha=must de=must+PART dir=say@fixed-expression(tot_s'ha_de_dir) , | V es=PASSIVE va=PAST prendre=take:prendre>make | M massa=too de_pressa=quickly i=and sense=without [ cap=none>any ] consulta=consultation .
      also:
        - X , S V M / S V M , X / S V , X , M
        - la decisió, tot s'ha de dir, es va prendre sense cap consulta i massa de pressa.
      not: ha de dir > ha dir / ha de dit / ha que dir @fixed-expression(tot_s'ha_de_dir)
    the-aside.2:
      say: S el=DEFINITE meu=my germà_gran=older-brother , | S2 que=RELATIVE , | X2@aside-after-phrase per_cert=incidentally@extra-information , | V2 detesta=abhor | O2 els=DEFINITE discursos=speech llargs=long , | V va=PAST parlar=speak | T [ durant=for-duration ] gairebé=almost dues=two hores=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 , X2 , V T / S , S2 V2 , X2 , O2 , V T
        - el meu germà gran, que, per cert, detesta els llargs discursos, va parlar durant gairebé dues hores.
        - el meu germà gran, que, per cert, detesta els discursos llargs, va parlar gairebé durant dues hores.
    the-aside.3:
      say: S la=DEFINITE carretera=road de=of muntanya=mountain , | L2 com=as@extra-information | X2 probablement=probably | V2 recorda=remember+you+POLITE , | V és=be | C notòriament=notoriously traïdora=treacherous | T a=in l'~=DEFINITE hivern=winter .
      also:
        - L2 X2 V2 , (S V C T / (T S) V C) / (T S-V-C) , L2 X2 V2 / S , L2 X2 V2 , T V C / T , S , L2 X2 V2 , V C
        - S , L2 V2 X2 , V C T
      not: com > com_a @word-for-this-sense(com,com_a) / com_si @word-for-this-sense(com,com_si) / com de @word-not-needed(de)
    the-aside.4:
      say: S la=DEFINITE [ seva=her ] semblança=resemblance amb=with>to la=DEFINITE [ seva=her ] mare=mother , | L2 [ i=and@extra-information ] | V2 no=not exagero=exaggerate+i , | V és=be | C [ realment=really ] inquietant=uncanny .
      also: S V C , L2 V2 / S V , L2 V2 , C
    the-aside.5:
      say: S el=DEFINITE nostre=our mètode=method , | L2 si=if@extra-information | V2 se=one-general ~'n=of+it pot=can | V2b dir=say>call-name | C2 mètode=method , | T al_principi=at-first | V era=be+IMPERFECT | C força=rather caòtic=haphazard .
      also: S , L2 V2 V2b C2 , V (C T) / T , S , L2 V2 V2b C2 , V C / (T S) V C , L2 V2 V2b C2
      not: pot dir > pot diu @one-verb-changes / pot de dir @word-not-needed(de) / pugui dir @verb-form-after(si,INDICATIVE)
    story.1:
      say: S en=DEFINITE Leo=leo | V temia=fear-verb+IMPERFECT | L2 que=that-clause | S2 els=DEFINITE amics=friend | S3 que=RELATIVE | V3 havien=PAST_PERFECT inspirat=inspire | O3 els=DEFINITE seus=his personatges=character-story | V2 es=REFLEXIVE prenguessin_malament=resent+PAST+SUBJUNCTIVE | O2 els=DEFINITE retrats=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S la=DEFINITE novel·la=novel , | V2@extra-information cal=must:caldre | V2b@second-verb-follows admetre=admit ~-ho=it , | V descrivia=describe+IMPERFECT | M detalladament=in-detail | O totes=all les=DEFINITE seves=their manies=idiosyncrasy .
    story.3:
      say: M per_a=for>to consternació=consternation seva=his , | S la=DEFINITE senyora_Novak=ms-novak , | X@aside-after-phrase el=DEFINITE model=model-original de=of la=DEFINITE seva=his reina=queen altiva=haughty , | V va=PAST demanar=ask-request | Vb de=LINKER veure=see | O ~'l=he .
    story.4:
      say: V crec=think:creure+i | L2 que=that-clause | S2 la=DEFINITE reina=queen , | O3 que=RELATIVE | S3 tothom=everyone | V3 qualifica=call-name:qualificar | C3 de=of difícil=difficult , | V2 és=be | C2 el=DEFINITE seu=your+POLITE únic=sole personatge=character-story assenyat=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T després=then , | M sense=without ni=nor una=one paraula=word de=of retret=reproach , | R li=he | V va=PAST+she lliurar=hand-verb | O una=INDEFINITE llista=list de=of quaranta=forty faltes=mistake:la_falta d'~=of ortografia=spelling .
  questions:
    - Què pensava de la reina, la senyora Novak? | Que era assenyada. | Que era cruel. | Que era avorrida.
    - Què va donar a en Leo? | Una llista de faltes. | Una carta del seu advocat. | Un llibre per signar.

near-misses:
  title: Per un pèl
  patterns:
    deciding-factor:
      name: Dir què ha estat decisiu
      shape:
        - si no fos per … , S V+ia
        - si no hagués estat per … , S hauria V+t
      notes: were-it-not-with(si_no_fos_per) unreal-result-with(hauria)
    on-the-verge:
      name: Estar a punt de passar
      shape:
        - S està a punt de Vb
        - S està al caire de …
      notes: on-the-verge-with(a_punt_de) on-the-verge-with(al_caire_de)
  sentences:
    deciding-factor.1:
      say: L2 si=if | V2 no=not fos=be+PAST+SUBJUNCTIVE@were-it-not-with(si_no_fos_per) | M2 per=for:per la=DEFINITE subvenció=subsidy anual=annual , | S el=DEFINITE teatre=theater | V hauria=PERFECT+CONDITIONAL tancat=close | T fa_temps=long-ago .
      also: S V T L2 V2 M2 / S , L2 V2 M2 , V T
      not: fos per > seria per / sigui per @were-it-not-with(si_no_fos_per) / fos per_a @word-for-this-sense(per,per_a)
    deciding-factor.2:
      say: L2 si=if | V2 no=not hagués=PAST_PERFECT+SUBJUNCTIVE@were-it-not-with(si_no_hagués_estat_per) estat=be | M2 pel=for:per+DEFINITE seu=your+POLITE savi=wise consell=counsel , | V hauria=PERFECT+CONDITIONAL+i signat=sign | O aquell=that contracte=contract .
      also:
        - V O L2 V2 M2
        - si no hagués estat pel seu consell savi, hauria signat aquell contracte.
      not: hagués > hauria / hagi / ha @were-it-not-with(si_no_hagués_estat_per)
    deciding-factor.3:
      say: L2 si=if | V2 no=not fos=be+PAST+SUBJUNCTIVE@were-it-not-with(si_no_fos_per) | M2 per=for:per la=DEFINITE feinada=drudgery diària=daily de=of rentar=wash plats=dishes , | S la=DEFINITE meva=my feina=job | V seria=be+CONDITIONAL | C perfecta=perfect .
      also:
        - S V C L2 V2 M2 / S , L2 V2 M2 , V C
        - si no fos per la diària feinada de rentar plats, la meva feina seria perfecta.
      not: seria > sigui / serà / fos @unreal-result-with(seria)
    deciding-factor.4:
      say: M sense=without@were-it-not-with(sense) la=DEFINITE notable=remarkable agilitat=agility de=of la=DEFINITE [ nostra=our ] portera=goalkeeper+FEMININE , | V hauríem=PERFECT+CONDITIONAL+we perdut=lose-game | O la=DEFINITE final=final-match .
      also: V O M
    deciding-factor.5:
      say: L2 si=if | V2 no=not fos=be+PAST+SUBJUNCTIVE@were-it-not-with(si_no_fos_per) | M2 per=for:per la=DEFINITE [ seva=his ] timidesa=timidity , | S tothom=everyone | V coneixeria=know:conèixer+CONDITIONAL | O la=DEFINITE seva=his aptitud=aptitude per_a=for la=DEFINITE música=music .
      also: S V O L2 V2 M2
    on-the-verge.1:
      say: S l'~=DEFINITE empresa=company | V estava=be:estar+IMPERFECT | C al=at+DEFINITE caire=verge@on-the-verge-with(al_caire_de) de=of la=DEFINITE fallida=collapse-noun | L2 quan=when-link | S2 una=INDEFINITE filantropa=philanthropist+FEMININE | V2 [ en=of+it>its ] va=PAST pagar=pay | O2 els=DEFINITE deutes=debt .
      also: L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
    on-the-verge.2:
      say: T antigament=formerly , | S aquests=this rius=river | V bullien=teem+IMPERFECT | M de=of>with peixos=fish | S2 que=RELATIVE | T2 ara=now | V2 estan=be:estar | C2 al=at+DEFINITE caire=verge@on-the-verge-with(al_caire_de) de=of l'~=DEFINITE extinció=extinction .
      clauses: 2=in-M
      also: (T S V / S (T V)) M S2 (T2 V2) C2
    on-the-verge.3:
      say: V estava=be:estar+i+IMPERFECT | C a_punt=about-to>verge@on-the-verge-with(a_punt_de) | Vb de=of renyar=rebuke | O el=DEFINITE meu=my ajudant=assistant | L2 quan=when-link | V2 em=REFLEXIVE vaig=PAST+i adonar=notice | O2 del=of+DEFINITE meu=my [ propi=own ] error=mistake .
      also: L2 V2 O2 , V C Vb O / L2 V C Vb O , V2 O2
      not: de renyar > renyar @word-needed(de) / a renyar @fixed-expression(a_punt_de) / de renyant @verb-form-after(de,INFINITIVE)
    on-the-verge.4:
      say: T després_d'~=after anys=year de=of conjectures=conjecture , | S els=DEFINITE científics=scientist | V estan=be:estar | C a_punt=about-to>verge@on-the-verge-with(a_punt_de) | Vb de=of desentrellar=unravel | O el=DEFINITE misteri=mystery .
      also: S , T , V C Vb O / S V C Vb O T
      not: de desentrellar > desentrellar @word-needed(de) / que desentrellar @fixed-expression(a_punt_de) / de desentrellant @verb-form-after(de,INFINITIVE)
    on-the-verge.5:
      say: V estava=be:estar+she+IMPERFECT | C tan=so-degree eufòrica=elated | M per=by la=DEFINITE notícia=news | L2 que=that-clause | V2 estava=be:estar+she+IMPERFECT | C2 a_punt=about-to>verge@on-the-verge-with(a_punt_de) | V2b de=of plorar=cry>tear .
      not: de plorar > plorar @word-needed(de) / a plorar @fixed-expression(a_punt_de) / de plorant @verb-form-after(de,INFINITIVE)
    story.1:
      say: S en=DEFINITE Tom=tom | V estava=be:estar+IMPERFECT | C a_punt=about-to>verge | Vb d'~=of adormir=fall-asleep ~-se=REFLEXIVE | L2 quan=when-link | S2 el=DEFINITE seu=his gos=dog | V2 va=PAST començar=begin | V2b a=to bordar=bark | M2 histèricament=hysterically .
    story.2:
      say: C2 incapaç=unable | V2@verb-linker(de) de=of calmar=calm-verb | O2 l'~=DEFINITE animal=animal , | O el=it | V va=PAST+he seguir=follow | M a_contracor=reluctantly | P fins_al=until+DEFINITE>to restaurant=restaurant .
    story.3:
      say: P a=in la=DEFINITE cuina=kitchen , | S un=INDEFINITE drap=towel:el_drap socarrimat=singe sobre=on els=DEFINITE fogons=stove calents=hot | V estava=be:estar+IMPERFECT | C a_punt=about-to | Vb d'~=of encendre=catch-fire ~'s=REFLEXIVE .
    story.4:
      say: L2 si=if | V2 no=not hagués=PAST_PERFECT+SUBJUNCTIVE estat=be | M2 pel=for:per+DEFINITE seu=his heroic=heroic gos=dog , | S en=DEFINITE Tom=tom | O ho=it>everything+it | V hauria=PERFECT+CONDITIONAL perdut=lose | Ob tot=everything .
    story.5:
      say: S l'~=DEFINITE heroi=hero-brave , | L tanmateix=however , | V havia=PAST_PERFECT ignorat=ignore | O els=DEFINITE fogons=stove | L2 i=and | V2 contemplava=gaze+IMPERFECT | O2 la=DEFINITE nevera=refrigerator | M2 amb_anhel=wistfully .
      clauses: 2=main
  questions:
    - Què estava a punt d'encendre's? | Un drap. | Una cortina. | Una carta.
    - Què interessava de debò al gos? | La nevera. | El fum. | Un gat que hi havia a fora.

economy:
  title: Concisió
  patterns:
    leaving-out-repeats:
      name: Ometre el que es repeteix
      shape: S V O , i S , O
      notes: repeat-left-out parallel-halves stand-in-word(fer-ho)
    former-and-latter:
      name: Reprendre per ordre el que s'ha dit
      shape:
        - … i … , el primer C i el segon C
        - S i S V O i O , respectivament
      notes: former-latter-with(el_primer,el_segon) respectively-with(respectivament)
      forms:
        - el segon = aquest últim
  sentences:
    leaving-out-repeats.1:
      say: S algunes=some persones=person>people | V troben=find | O la=DEFINITE felicitat=happiness | P en=in l'~=DEFINITE espontaneïtat=spontaneity , | L2 i=and | S2 d'altres=other@repeat-left-out , | P2 en=in una=INDEFINITE rutina=routine acuradament=carefully:acuradament planificada=plan-verb:planificar .
      clauses: 2=main
      also:
        - algunes persones troben la felicitat en l'espontaneïtat, i d'altres, en una rutina planificada acuradament.
        - S V O P ; S2 , P2 ~L2
      not: d'altres > altra / l'altre @plural-form / d'altres ho @word-not-needed(ho)
    leaving-out-repeats.2:
      say: S la=DEFINITE meva=my germana_petita=younger-sister | V té=have | O traça=knack | M per_a=for les=DEFINITE ciències=science , | L2 i=and | S2 jo=i@repeat-left-out , | M2@manner-after-subject per_a=for la=DEFINITE cuina=cooking .
      clauses: 2=main
      also: S V O M ; S2 , M2 ~L2
      not: jo > mi / em @subject-case(SUBJECT) / jo té @repeat-left-out
    leaving-out-repeats.3:
      say: S el=DEFINITE primer=first crític=critic | V va=PAST qualificar=call-name:qualificar | O la=DEFINITE novel·la=novel | C de=of lírica=lyrical ; | S2 el=DEFINITE segon=second@repeat-left-out , | C2 de=of sentimental=sentimental , | L3 i=and | S3 el=DEFINITE tercer=third , | C3 d'~=of avorrida=tedious .
      clauses: 2=main 3=main
      also:
        - S V C O ; S2 , C2 , L3 S3 , C3
        - S V O C ; S2 , C2 ; S3 , C3 ~L3
    leaving-out-repeats.4:
      say: V vam=PAST+we destinar=allot | O dues=two hores=hour | R a=to la=DEFINITE presentació=presentation | L2 i=and | O2@repeat-left-out només=only@repeat-left-out deu=ten minuts=minute | R2 a=to les=DEFINITE preguntes=question .
      clauses: 2=main
      also: V O2 R2 L2 O R / (R V) O , L2 R2 , O2
      not: i només > i vam només @repeat-left-out / i ho només @word-not-needed(ho) / i de només @word-not-needed(de)
    leaving-out-repeats.5:
      say: V hauria=PERFECT+CONDITIONAL+she pogut=can | Vb fingir=feign | O una=INDEFINITE malaltia=illness | L2 per=so-that:per | V2 evitar=avoid+INFINITIVE | O2 la=DEFINITE reunió=meeting , | L3 però=but | V3 va=PAST+she decidir=decide>choose | V3b@second-verb-follows no=not fer=do ~-ho=it@stand-in-word(fer-ho) .
      clauses: 3=main
      also: L2 V2 O2 , V Vb O , L3 V3 V3b
    former-and-latter.1:
      say: "V tinc=have+i | O un=INDEFINITE gat=cat i=and un=INDEFINITE gos=dog : | S2 el=DEFINITE primer=former-first@former-latter-with(el_primer,el_segon) , | C2 mandrós=lazy , | L3 i=and | S3 el=DEFINITE segon=latter , | C3 enèrgic=energetic ."
      clauses: 2=main 3=main
      also: V O ; S2 , C2 ; S3 , C3 ~L3
      not: el segon > la segona / els segons @word-agrees-with(el_segon,gos) / segon @word-needed(el)
    former-and-latter.2:
      say: S l'~=DEFINITE edifici=building principal=main i=and l'~=DEFINITE annex=annex | V tenen=have | O vint=twenty i=and dotze=twelve habitacions=room , | M respectivament=respectively@respectively-with(respectivament) .
      also:
        - S V , M , O / S , M , V O
        - l'annex i l'edifici principal tenen dotze i vint habitacions, respectivament.
      not: respectivament > respectuosament @word-for-this-sense(respectivament,respectuosament) / respectiu / respecte @respectively-with(respectivament)
    former-and-latter.3:
      say: L2 si=if | V2 he=must+i de=must+PART | V2b triar=choose | M2 entre=between l'~=DEFINITE adulació=flattery i=and la=DEFINITE crítica=criticism sincera=candid , | V prefereixo=prefer+i | O la=DEFINITE segona=latter@former-latter-with(la_primera,la_segona) .
      not: la segona > el segon / les segones @word-agrees-with(la_segona,crítica) / segona @word-needed(la)
    former-and-latter.4:
      say: S el=DEFINITE seu=their fill=son i=and la=DEFINITE [ seva=their ] filla=daughter | V estudien=study | O zoologia=zoology i=and antropologia=anthropology , | M respectivament=respectively@respectively-with(respectivament) .
      also:
        - S V , M , O / S , M , V O
        - la seva filla i el seu fill estudien antropologia i zoologia, respectivament.
    former-and-latter.5:
      say: V vam=PAST+we considerar=consider | O tant=both:tant la=DEFINITE fusta=wood com=as>and l'~=DEFINITE acer=steel , | L2 però=but | S2 només=only aquest=this últim=last>latter@former-latter-with(la_primera,aquest_últim) | V2 era=be+IMPERFECT | C2 prou=sufficiently durador=durable .
      clauses: 2=main
    story.1:
      say: "S en=DEFINITE Tom=tom i=and l'~=DEFINITE Omar=omar | V van=PAST participar=take-part | O en=in el=DEFINITE concurs=contest de=of sopes=soup : | S2 el=DEFINITE primer=former-first , | M2@manner-after-subject amb_seguretat=confidently , | L3 i=and | S3 el=DEFINITE segon=latter , | M3@manner-after-subject per_error=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S en=DEFINITE Tom=tom | V va=PAST portar=bring | O una=INDEFINITE col·lecció=collection formidable=formidable d'~=of espècies=spice rares=rare , | L2 i=and | S2 l'~=DEFINITE Omar=omar , | O2 una=INDEFINITE sola=sole:sol ceba=onion .
      clauses: 2=main
    story.3:
      say: M per_a=for>to sorpresa=amazement de=of tothom=everyone , | S el=DEFINITE cuiner=cook-noun i=and el=DEFINITE mestre=teacher | V van=PAST quedar=finish-rank | C segon=second i=and primer=first , | Mb respectivament=respectively .
    story.4:
      say: S l'~=DEFINITE Omar=omar | V va=PAST descobrir=discover , | C horroritzat=aghast , | L2 que=that-clause | V2 havia=PAST_PERFECT+he portat=carry | R2 al=to+DEFINITE jurat=judge-contest:el_jurat | O2 l'~=DEFINITE olla=pot de_reserva=spare d'~=of en=DEFINITE Tom=tom .
      clauses: 2=O
    story.5:
      say: S en=DEFINITE Tom=tom , | C magnànim=magnanimous , | V va=PAST acceptar=accept | Vb haver=PERFECT perdut=lose-game | M@manner-after-verb contra=against>to ell=he mateix=self , | L2 de_manera_que=so:de_manera_que | V2 es=REFLEXIVE va=PAST+he quedar=keep:quedar-se | O2 la=DEFINITE medalla=medal , | L3 i=and | S3 l'~=DEFINITE Omar=omar , | O3 les=DEFINITE flors=flower .
      clauses: 2=main 3=main
  questions:
    - Per què va guanyar l'Omar? | Va servir la sopa d'en Tom per error. | Va fer servir espècies rares. | Al jurat li encantava la ceba.
    - Què es va quedar l'Omar? | Les flors. | La medalla. | L'olla.

the-last-word:
  title: L'última paraula
  patterns:
    conceding-then-returning:
      name: Admetre un argument i tornar al propi
      shape:
        - és cert que S V , però S V
        - potser sí que V , però V
      notes: concede-return-with(és_cert_que,però) form-needed(INDICATIVE)
    all-the-more:
      name: Donar un motiu que ho reforça
      shape: S V encara més C perquè S V
      notes: all-the-more-with(encara_més) reason-with(perquè)
  sentences:
    conceding-then-returning.1:
      say: X certament=admittedly@concede-return-with(certament,però) , | S el=DEFINITE mètode=method | V és=be | C antiquat=outmoded , | L2 però=but | T2 [ encara=still ] | V2 funciona=work-function+it | M2 millor=well+COMPARATIVE | M2b que=than cap=none>any altre=other .
      clauses: 2=main
      also: (X , S V C / S (X V) C / S V C , X) , L2 T2 V2 M2 M2b
      not: però > sinó @word-for-this-sense(però,sinó) / malgrat / doncs @concede-return-with(certament,però)
    conceding-then-returning.2:
      say: V és=be | C cert=true@concede-return-with(és_cert_que,però) | L2 que=that-clause | S2 moltes=many tasques=task | V2 es=PASSIVE poden=can | V2b automatitzar=automate , | L3 però=but | S3 el=DEFINITE criteri=judgment humà=human | V3 continua=continue>remain sent=be+GERUND | C3 primordial=paramount .
      clauses: 2=S 3=main
      also: (V C) L2 (S2 V2-V2b) , L3 S3 V3 C3
      not: poden > puguin / poguessin @verb-form-after(és_cert_que,INDICATIVE) / pot @verb-agrees
    conceding-then-returning.3:
      say: X potser=perhaps>may@concede-return-with(potser_sí_que,però) [ sí_que=EMPHASIS ] | V és=be+he | C un=INDEFINITE ermità=recluse , | L2 però=but | X2 no=not | V2 s'~=REFLEXIVE ha=PERFECT+he negat=refuse | T2 mai=never | V2b a=to ajudar=help | O2 un=INDEFINITE veí=neighbor .
      clauses: 2=main
      also:
        - X V C , L2 T2 X2 V2 V2b O2
        - X V C , L2 T2 V2 V2b O2 ~X2
        - potser sí que és un ermità, però no s'ha mai negat a ajudar un veí.
    conceding-then-returning.4:
      say: V reconec=concede+i@concede-return-with(reconec_que,però) | L2 que=that-clause | V2 estaves=be:estar+you+IMPERFECT | C2 cansat=tired , | L3 però=but | S3 això=that | V3 no=not justifica=excuse-verb | O3 els=DEFINITE teus=your comentaris=remark despectius=disparaging .
      clauses: 2=O 3=main
      also: reconec que estaves cansat, però això no justifica els teus despectius comentaris.
      not: que estaves > que estiguis @form-needed(INDICATIVE) / estaves @word-needed(que) / de que estaves @word-not-needed(de)
    conceding-then-returning.5:
      say: X és_clar=of-course@concede-return-with(és_clar_que,però) que=that-clause | V teníem=have+we+IMPERFECT | O [ els=DEFINITE nostres=our ] dubtes=qualm , | L2 però=but | S2 el=DEFINITE fet=fact | V2 és=be>remain | L3 que=that-clause | S3 el=DEFINITE pla=plan | V3 va=PAST sortir_bé=succeed .
      clauses: 2=main 3=C2
      also:
        - teníem els nostres dubtes, és clar, però el fet és que el pla va sortir bé.
        - és clar, teníem els nostres dubtes, però el fet és que el pla va sortir bé.
        - X V O , L2 S3 V3 ~S2 ~V2 ~L3
    all-the-more.1:
      say: S el=DEFINITE seu=her èxit=success | V és=be | X encara=still>all-the-more@all-the-more-with(encara_més) | C més=more notable=remarkable | L2 perquè=because | V2 no=not tenia=have+she+IMPERFECT | O2 ningú=nobody | O3 a=OBJECT qui=RELATIVE | V3 emular=emulate .
      clauses: 3=in-O2
      also: S (X V C / V C X) L2 V2 O2 O3 V3
      not: encara més > més encara de / tot el més @all-the-more-with(encara_més) / encara tan @comparative-with(més)
    all-the-more.2:
      say: S el=DEFINITE silenci=silence | V era=be+IMPERFECT | X encara=still>all-the-more@all-the-more-with(encara_més) | C més=more inquietant=unnerving | L2 perquè=because | S2 la=DEFINITE casa=house | V2 era=be+IMPERFECT | C2 plena=full de=of nens=child .
      also: S X V C L2 S2 V2 C2 / S V C X L2 S2 V2 C2
      not: perquè > per_què @word-for-this-sense(perquè,per_què) / per_a / a_causa @reason-with(perquè)
    all-the-more.3:
      say: V valoro=value-verb+i | X encara=still>all-the-more@all-the-more-with(encara_més) | M més=more>all-the-more | O la=DEFINITE seva=your+POLITE visita=visit-noun | L2 perquè=because | S2 [ vostè=you+POLITE ] | V2 està=be:estar | C2 molt=very>so-degree ocupada=busy .
      also: (X V M O / V O X M / V M X O) L2 S2 V2 C2
    all-the-more.4:
      say: S l'~=DEFINITE error=mistake | V és=be | X encara=still>all-the-more@all-the-more-with(encara_més) | C més=more irònic=ironic | L2 pel_fet_que=because:pel_fet_que | V2 apareix=appear+it | P2 en=in un=INDEFINITE llibre=book sobre=about [ la=DEFINITE ] precisió=accuracy .
      also: S (X V C / V C X) L2 V2 P2 / L2 V2 P2 , S (V X) C
      not: encara més > tot el més / encara el molt @all-the-more-with(encara_més) / encara més de @word-not-needed(de)
    all-the-more.5:
      say: V necessitem=need+we | X encara=still>all-the-more@all-the-more-with(encara_més) | M més=more>all-the-more | O aquesta=this biblioteca=library | L2 perquè=because | V2 no=not n'~=PARTITIVE hi_ha=exist | O2 cap=none altra=other | P2 a=in la=DEFINITE rodalia=vicinity .
      also: (V (X M) O / X V M O / V O X M) L2 (V2-O2 P2)
    story.1:
      say: T deu=ten anys=year | L2 després_d'~=after | V2 arribar=arrive+INFINITIVE | P2 a=in la=DEFINITE ciutat=town , | S la=DEFINITE Mia=mia | V va=PAST convidar=invite | O tots=all els=DEFINITE seus=her amics=friend | M a=to sopar=dine>dinner .
    story.2:
      say: X certament=admittedly , | T sovint=often | O els=you-plural+POLITE | V he=PERFECT+i fet=CAUSATIVE | Vb esperar=wait , | L2 però=but | T2 aquesta_nit=tonight | V2 he=PERFECT+i estat=be | C2 la=DEFINITE primera=first | V2b a=to arribar=arrive .
      clauses: 2=main
    story.3:
      say: S la=DEFINITE seva=your+POLITE amistat=friendship | V és=be | C encara_més=all-the-more valuosa=precious:valuós | L2 perquè=because | V2 vaig=PAST+i arribar=arrive>come | P2 aquí=here | C2 com_a=as forastera=stranger:el_foraster .
    story.4:
      say: M per=by acord=agreement tàcit=tacit , | S ningú=nobody | V no=not va=PAST esmentar=mention | L2 que=that-clause | S2 en=DEFINITE Leo=leo | R2 li=she>her | V2 havia=PAST_PERFECT avançat=set-clock:avançar>set-clock+ahead | O2 el=DEFINITE rellotge=watch-noun | M2 una=one hora=hour .
      clauses: 2=O
    story.5:
      say: X potser=perhaps>may | Xb@negation-before-denied no=not | T sempre=always | V@verb-before-object és=be+you+POLITE | C puntual=punctual , | Xc estimada=dear Mia=mia , | L2 però=but | T2 sempre=always | V2 ha=PERFECT valgut_la_pena=be+worth | V2b esperar=wait>wait-noun | O2 ~-la=you+POLITE .
      clauses: 2=main
  questions:
    - Què celebrava la Mia? | Deu anys a la ciutat. | El seu aniversari. | El seu nou estudi.
    - Per què va arribar la primera? | En Leo li havia canviat l'hora del rellotge. | Havia agafat un taxi. | Els altres s'havien perdut.
