understatement:
  title: Dire meno per dire di più
  patterns:
    double-negative:
      name: Affermare negando il contrario
      shape:
        - S non è impossibile
        - S non è privo di …
      notes: double-negative understatement-with(non_è_impossibile)
      forms:
        - possibile → non impossibile
        - ha dei pregi → non è priva di pregi
    dry-irony:
      name: Parlare con sottile ironia
      shape:
        - S non è certo C
        - S è tutt'altro che C
      notes: understatement-with(non_certo) understatement-with(tutt'altro_che)
  sentences:
    double-negative.1:
      say: X non=not | V è=be | C insolito=unusual@double-negative | L2 che=that-clause | S2 i=DEFINITE prezzi=price | V2 oscillino=fluctuate+SUBJUNCTIVE | T2 in=in questo=this periodo=time:il_periodo dell'~=of+DEFINITE anno=year .
      clauses: 2=S
      also: T2 X V C L2 S2 V2 / X V C (L2 (T2 S2) / T2 L2 S2) V2 / L2 S2 V2 T2 X V C
      not: oscillino > oscillare / oscillando @form-needed(SUBJUNCTIVE) / oscilli @verb-agrees
    double-negative.2:
      say: S la=DEFINITE sua=your:suo+POLITE proposta=proposal | X non=not | V è=be | C priva=without:privo@double-negative di=of pregi=merit , | L2 ma=but | V2 ha=have bisogno=need | O2 di=of un=INDEFINITE budget=budget più=more realistico=realistic .
      clauses: 2=main
      also: la sua proposta non è priva di pregi, ma ha bisogno di un più realistico budget.
      not: priva di > priva / priva da @fixed-pair(privo,di) / privo di @adjective-agrees
    double-negative.3:
      say: S una=INDEFINITE riconciliazione=reconciliation tra=between le=DEFINITE due=two famiglie=family | X non=not | V è=be | C impossibile=impossible@double-negative , | T nemmeno=even:nemmeno adesso=now .
      also:
        - X V (C T) S / S X V T C / X V C S , T
        - (T S) V C / T V C S ~X
    double-negative.4:
      say: X non=not | V posso=can+i | Vb dire=say | L2 di=LINKER>that-clause | X2 non=not@double-negative | V2 provare=feel:provare+INFINITIVE | O2 nostalgia=nostalgia per=for i=DEFINITE miei=my anni=year da=as:da studentessa=student:la_studentessa .
      clauses: 2=O
      not: di non provare > di no provare @word-for-this-sense(non,no) / di provare non @negation-before-verb / di non provo @verb-form-after(di,INFINITIVE)
    double-negative.5:
      say: X non=not | V siamo=be+we | C ignari=unaware@double-negative | M dei=of+DEFINITE rischi=risk di=of un=INDEFINITE viaggio=journey così=so-degree>such arduo=arduous .
      also: non siamo ignari dei rischi di un così arduo viaggio.
    dry-irony.1:
      say: V2 perdere=lose+INFINITIVE | O2 tre=three ombrelli=umbrella | T2 in=in una=one settimana=week | X non=not | V è=be | Xb certo=certain:certo>hardly-ironic@understatement-with(non_certo) | C [ la=DEFINITE ] prova=proof di=of una=INDEFINITE memoria=memory infallibile=infallible .
      clauses: 2=S
      also:
        - V2 O2 T2 Xb X V C / Xb V2 O2 T2 X V C / X V Xb C V2 O2 T2 / V2 T2 O2 X V Xb C
        - perdere tre ombrelli in una settimana non è certo la prova di una infallibile memoria.
      not: perdere > perdendo / perso @form-needed(INFINITIVE) / di perdere @word-not-needed(di)
    dry-irony.2:
      say: S il=DEFINITE nostro=our albergo=hotel | P tra=between l'~=DEFINITE aeroporto=airport e=and l'~=DEFINITE autostrada=highway | V era=be+IMPERFECT | C tutt'altro_che=anything-but@understatement-with(tutt'altro_che) tranquillo=tranquil .
      also:
        - P , S V C / V C S P
        - il nostro albergo tra l'autostrada e l'aeroporto era tutt'altro che tranquillo.
      not: tutt'altro_che > tutt'altro / tutt'altro_di / tutto_ma @fixed-expression(tutt'altro_che)
    dry-irony.3:
      say: X a_giudicare=judging-by dal=from+DEFINITE tuo=your messaggio=message , | S la=DEFINITE brevità=brevity | Xb non=not | V è=be | Xc esattamente=exactly@understatement-with(non_esattamente) | C il=DEFINITE tuo=your [ maggior=great-degree:maggiore+SUPERLATIVE ] punto_di_forza=strong-point .
      also: S , X , Xb V Xc C / S Xb V Xc C , X / X , C Xb V Xc S
    dry-irony.4:
      say: S due=two carote=carrot e=and una=INDEFINITE patata=potato fredda=cold | X non=not | V sono=be | Xb certo=certain:certo>hardly-ironic@understatement-with(non_certo) | C una=INDEFINITE cena=dinner sontuosa=opulent .
      also:
        - (S Xb) X V C
        - due carote e una patata fredda non sono certo una sontuosa cena.
        - una patata fredda e due carote non sono certo una cena sontuosa.
      not: certo > certe / certa / certi @word-never-changes(certo)
    dry-irony.5:
      say: S la=DEFINITE sua=her spiegazione=explanation , | X@aside-after-phrase piena=full di=of gergo=jargon tecnico=technical , | V era=be+IMPERFECT | C tutt'altro_che=anything-but@understatement-with(tutt'altro_che) utile=helpful | E per=for un=INDEFINITE principiante=beginner .
      also: E S , X , V C / S , X , (E V) C / X , S V C E
    story.1:
      say: T dopo=after ore=hour di=of lavoro=work-noun certosino=painstaking , | S Omar=omar | V servì=serve+AORIST | R a=to Sara=sara | O una=INDEFINITE torta=cake di=of compleanno=birthday completamente=completely nera=black .
    story.2:
      say: X non=not | V è=be+it | Xb certo=certain:certo>hardly-ironic | C un=INDEFINITE capolavoro=masterpiece , | L2 ma=but | S2 il=DEFINITE centro=middle | X2 non=not | V2 è=be | C2 del_tutto=entirely privo=without:privo di=of sapore=flavor .
      clauses: 2=main
    story.3:
      say: M indignato=indignant , | S Omar=omar | V provò=try+AORIST | Vb a=LINKER tagliarne=cut+PARTITIVE | O una=INDEFINITE fetta=slice , | L2 e=and | S2 il=DEFINITE coltello=knife | V2 si=REFLEXIVE ruppe=break-intransitive+AORIST .
      clauses: 2=main
    story.4:
      say: T poi=then | V@verb-before-new-subject arrivò=arrive+AORIST | S Tom=tom | M con=with una=INDEFINITE torta=cake impeccabile=impeccable , | O2 che=RELATIVE | S2 Sara=sara | V2 aveva=AUXILIARY+PAST_PERFECT ordinato=order | T2 una=INDEFINITE settimana=week prima=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T dopo=after dieci=ten anni=year di=of matrimonio=marriage , | X@aside-after-phrase mio=my caro=dear , | S questa=this calamità=calamity | Xb non=not | V era=be+IMPERFECT | C del_tutto=wholly inattesa=unexpected .
  questions:
    - Che cosa successe quando Omar provò a tagliare una fetta? | Il coltello si ruppe. | Il piatto cadde. | Si fece male a un dito.
    - Perché Tom portò una torta? | L'aveva ordinata Sara. | Omar gli aveva chiesto aiuto. | Era avanzata al ristorante.

speeches:
  title: Discorsi
  patterns:
    rhetorical-question:
      name: Fare una domanda che non aspetta risposta
      shape:
        - chi non ha mai Vb … ?
        - a che serve S ?
        - come potrei Vb … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Bilanciare due opposti
      shape:
        - S V … , ma V …
        - V non per … , ma per …
      notes: parallel-halves contrast-with(ma)
  sentences:
    rhetorical-question.1:
      say: S chi=who@rhetorical-question di=of>among noi=we | X non=not | V ha=AUXILIARY | T mai=never | Vb ceduto=succumb+PAST | O alla=to+DEFINITE tentazione=temptation | V2 di=LINKER rimandare=postpone+INFINITIVE | O2 un=INDEFINITE compito=task difficile=difficult ?
      clauses: 2=in-O
      also:
        - S X V Vb T O V2 O2
        - chi di noi non ha mai ceduto alla tentazione di rimandare un difficile compito?
      not: non ha mai > non abbiamo mai @verb-agrees / non mai ha @negation-around-verb(non,mai) / non è mai @auxiliary-choice(cedere,avere)
    rhetorical-question.2:
      say: O che_cosa=what@rhetorical-question | V penseranno=think+FUTURE | M di=of>about noi=we | S i=DEFINITE posteri=posterity , | L2 se=if | V2 sperperiamo=squander+we | O2 tutto=everything ciò=that:ciò | O3 che=RELATIVE | V3 abbiamo=AUXILIARY+we ereditato=inherit+PAST ?
      clauses: 3=in-O2
      also: (O V S M / S O V M) , L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , (O V (S M) / S O V M)
    rhetorical-question.3:
      say: M a=to che=what:che@rhetorical-question | V serve=serve>be+use-benefit | S un=INDEFINITE grande=great-degree talento=talent | Mb senza=without la=DEFINITE tenacia=tenacity | V2 di=LINKER finire=finish+INFINITIVE | O2 il=DEFINITE lavoro=work-noun ?
      clauses: 2=in-Mb
      also:
        - Mb V2 O2 , M V S / S (M-V Mb-V2-O2)
        - a che serve un talento grande senza la tenacia di finire il lavoro?
      not: a che serve > da che serve / di che serve @verb-takes-preposition(servire,a) / a che servono @verb-agrees
    rhetorical-question.4:
      say: M come=how@rhetorical-question | V potrei=can+i+CONDITIONAL | Vb tollerare=condone | O un=INDEFINITE comportamento=behavior così=so-degree>such insensibile=callous | L2 e=and | V2 definirmi=call-name+self | T2 ancora=still>nevertheless | C2 [ un=INDEFINITE ] medico=doctor ?
      clauses: 2=main
      also:
        - M V Vb O L2 T2 V2 C2 / M V (V2 T2) C2 L2 Vb O
        - come potrei tollerare un così insensibile comportamento e definirmi ancora un medico?
    rhetorical-question.5:
      say: V@verb-before-clause credete=believe+you-plural | X davvero=really@rhetorical-question | L2 [ che=that-clause ] | S2 l'~=DEFINITE acqua=water pulita=clean | V2 sia=be+SUBJUNCTIVE | C2 [ solo=only ] una=INDEFINITE merce=commodity come=like-similar un'~=INDEFINITE>any altra=other ?
      clauses: 2=O
      also: X V L2 S2 V2 C2
      not: sia > essere @verb-form-after(credere_che,SUBJUNCTIVE) / siano / siate @verb-agrees
    balanced-opposites.1:
      say: S la=DEFINITE fiducia=trust-noun | V si=PASSIVE costruisce=build | T in=in>during molti=many anni=year , | L2 ma=but@parallel-halves | V2 si=PASSIVE perde=lose | T2 in=in pochi=few secondi=second-time .
      clauses: 2=main
      also: S V T , L2 T2 V2 / T V S , L2 T2 V2
      not: si perde > perde @word-needed(si) / si perdono @verb-agrees / si perdere @parallel-halves
    balanced-opposites.2:
      say: S la=DEFINITE fama=fame | V è=be | C rumorosa=noisy>loud ed=and effimera=ephemeral , | L2 [ mentre=whereas@parallel-halves ] | S2 la=DEFINITE vera=true>genuine amicizia=friendship | V2 è=be | C2 silenziosa=quiet:silenzioso e=and duratura=lasting .
      also:
        - L2 S V C , S2 V2 C2 / S2 V2 C2 , L2 S V C
        - la fama è rumorosa ed effimera, mentre la vera amicizia è duratura e silenziosa.
    balanced-opposites.3:
      say: V siamo=AUXILIARY+we venuti=come+PAST | X2@negation-first non=not | L2 per=so-that:per | V2 rimpiangere=lament+INFINITIVE | O2 il=DEFINITE passato=past-noun , | L3 bensì=but-rather@parallel-halves per=so-that:per | V3 prepararci=prepare+INFINITIVE+REFLEXIVE | O3 al=to+DEFINITE futuro=future .
      also: X2 V L2 V2 O2 , L3 V3 O3
      not: bensì per > bensì di @parallel-halves / benché per @word-for-this-sense(bensì,benché) / sebbene per @word-for-this-sense(bensì,sebbene)
    balanced-opposites.4:
      say: M in=in solitudine=solitude | V ho=AUXILIARY+i imparato=learn+PAST | Vb a=LINKER capire=understand | O me_stesso=self , | L2 [ e=and ] | M2 in=in@parallel-halves compagnia=companionship | V2 [ ho=AUXILIARY+i imparato=learn+PAST ] | V2b a=LINKER capire=understand | O2 gli=DEFINITE altri=other .
      clauses: 2=main
      also:
        - V Vb O M , L2 (V2-V2b-O2 M2) / M2 V V2b O2 , L2 M V2 Vb O
        - M V Vb O , L2 M2 O2 / V Vb O M , L2 O2 M2 ~V2b
    balanced-opposites.5:
      say: M con=with ogni=every nuovo=new amico=friend | S i=DEFINITE [ nostri=our ] dispiaceri=sorrow | V diminuiscono=diminish | L2 e=and@parallel-halves | S2 le=DEFINITE [ nostre=our ] gioie=joy | V2 si=REFLEXIVE moltiplicano=multiply .
      clauses: 2=main
      also:
        - M (S V) L2 (S2 V2) / S V L2 S2 V2 M / M (S2 V2) L2 (S V)
        - S , M , V L2 S2 V2
        - con ogni amico nuovo i nostri dispiaceri diminuiscono e le nostre gioie si moltiplicano.
      not: si moltiplicano > si moltiplica @verb-agrees / moltiplicano si @word-before-word(si,moltiplicano) / moltiplicarsi @parallel-halves
    story.1:
      say: S il=DEFINITE comune=town:il_comune | V aveva=have+IMPERFECT intenzione=plan-verb | Vb di=LINKER demolire=demolish | O il=DEFINITE vecchio=old ponte=bridge fatiscente=derelict , | L2 così=so:così | S2 il=DEFINITE signor_Silva=mr-silva | V2 si=REFLEXIVE alzò=stand-up+AORIST | L3 per=so-that:per | V3 parlare=speak+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: S chi=who>which di=of voi=you-plural , | T da=as:da bambino=child , | X non=not | V ha=AUXILIARY imparato=learn+PAST | Vb a=LINKER pescare=fish-verb | P da=from quel=that ponte=bridge ?
    story.3:
      say: O ci=we:ci | V ha=AUXILIARY+it sostenuti=support+PAST | T nella=in+DEFINITE nostra=our giovinezza=youth , | L2 e=and | S2 noi=we | V2 dobbiamo=must | V2b sostenerlo=support+it | T2 nella=in+DEFINITE sua=its vecchiaia=old-age .
      clauses: 2=main
    story.4:
      say: T dopo=after un=INDEFINITE fragoroso=resounding applauso=applause , | S qualcuno=someone | V chiese=ask+AORIST | O2 quanto_tempo=how-long | V2 avrebbe=AUXILIARY+CONDITIONAL richiesto=take-time | S2 il=DEFINITE progetto=project>plan-verb delle=of+DEFINITE riparazioni=repair-noun .
      clauses: 2=O
    story.5:
      say: S il=DEFINITE signor_Silva=mr-silva | V prese=take+AORIST | P dalla=from+DEFINITE borsa=bag | O i=DEFINITE minuziosi=meticulous disegni_tecnici=technical-drawing | O2 che=RELATIVE | V2 aveva=AUXILIARY+he+PAST_PERFECT finito=finish | T2 vent'~=twenty anni=year prima=earlier .
      clauses: 2=in-O
  questions:
    - Che cosa ricordò il signor Silva ai presenti? | Quando avevano imparato a pescare. | Quando andavano a scuola a piedi. | Una grande alluvione.
    - Che cosa aveva nella borsa? | I disegni per le riparazioni. | Le foto di sua moglie. | Una pietra del ponte.

contracts:
  title: Contratti
  patterns:
    rights-and-duties:
      name: Enunciare diritti e doveri
      shape:
        - S ha il diritto di V+re
        - S è tenuto a V+re
      notes: formal-right-with(avere_il_diritto_di) formal-duty-with(essere_tenuto_a)
    remote-condition:
      name: Prevedere un caso improbabile
      shape:
        - qualora S V+sse , S V
        - se S dovesse Vb , S V+rebbe
      notes: remote-condition-with(qualora) verb-form-after(qualora,SUBJUNCTIVE)
      forms: se sorge → qualora sorga, qualora sorgesse
  sentences:
    rights-and-duties.1:
      say: S l'~=DEFINITE inquilino=tenant | V ha=have>be | O [ il=DEFINITE ] diritto=right-entitlement>entitled@formal-right-with(avere_il_diritto_di) | V2 di=LINKER usare=use+INFINITIVE | O2 il=DEFINITE giardino=garden | L3 ed=and | V3 è=be | C3 tenuto=obliged@formal-duty-with(essere_tenuto_a) | V3b a=LINKER curarlo=maintain:curare+it .
      clauses: 2=in-O 3=main
      not: tenuto a > tenuto di / tenuto @verb-takes-preposition(essere_tenuto,a) / tenuta a @adjective-agrees
    rights-and-duties.2:
      say: S tutti=all i=DEFINITE dipendenti=employee | V sono=be tenuti=obliged>require@formal-duty-with(essere_tenuto_a) | Vb ad=LINKER attenersi=adhere | O alle=to+DEFINITE rigorose=stringent norme=rule:la_norma di=of sicurezza=safety del=of+DEFINITE laboratorio=laboratory .
      also:
        - i dipendenti sono tutti tenuti ad attenersi alle rigorose norme di sicurezza del laboratorio.
        - tutti i dipendenti sono tenuti ad attenersi alle norme di sicurezza rigorose del laboratorio.
      not: sono tenuti ad > hanno tenuti ad @formal-duty-with(essere_tenuto_a) / sono tenuto ad @adjective-agrees / sono tenuti di @verb-takes-preposition(essere_tenuto,a)
    rights-and-duties.3:
      say: S il=DEFINITE contratto=contract | V stabilisce=stipulate@formal-duty-with(stabilire_che) | L2 che=that-clause | V2 dobbiamo=must+we | V2b pagare=pay | O2 ogni=every fattura=invoice | T2 entro=within trenta=thirty giorni=day .
      clauses: 2=O
      also: S V L2 (T2 V2-V2b) O2
    rights-and-duties.4:
      say: M in_qualità_di=as:in_qualità_di unica=sole beneficiaria=beneficiary:la_beneficiaria , | S [ lei=you:lei+POLITE ] | V ha=have | O [ il=DEFINITE ] diritto=right-entitlement@formal-right-with(avere_il_diritto_di) | V2 di=LINKER accettare=accept+INFINITIVE o=or rifiutare=refuse | O2 l'~=DEFINITE eredità=inheritance .
      clauses: 2=in-O
      also:
        - S , M , V O V2 O2 / S V O V2 O2 M / S V O , M , V2 O2
        - in qualità di beneficiaria unica, lei ha il diritto di accettare o rifiutare l'eredità.
        - in qualità di unica beneficiaria, lei ha il diritto di rifiutare o accettare l'eredità.
    rights-and-duties.5:
      say: S ogni=every partecipante=participant | V ha=have | O diritto=right-entitlement@formal-right-with(avere_diritto_a) all'~=to+DEFINITE anonimato=anonymity , | O2 che=RELATIVE | S2 i=DEFINITE ricercatori=researcher | V2 hanno=have | O2b il=DEFINITE dovere=duty@formal-duty-with(avere_il_dovere_di) | V2b di=LINKER tutelare=protect:tutelare .
      clauses: 2=in-O
      not: all'~ > dall'~ / nell'~ / l'~ @verb-takes-preposition(avere_diritto,a)
    remote-condition.1:
      say: L2 qualora=if:qualora@remote-condition-with(qualora) | S2 una=one>any delle=of+DEFINITE parti=party-contract | X2 non=not>fail-to | V2 adempia=fulfill+SUBJUNCTIVE | O2 ai=to+DEFINITE propri=own>its obblighi=obligation contrattuali=contractual , | S l'~=DEFINITE accordo=agreement | V cesserà=end-verb:cessare+FUTURE | T immediatamente=immediately:immediatamente .
      also: S V T L2 S2 X2 V2 O2 / S , L2 S2 X2 V2 O2 , V T
      not: adempia > adempie / adempirà / adempiere @verb-form-after(qualora,SUBJUNCTIVE)
    remote-condition.2:
      say: L2 qualora=if:qualora@remote-condition-with(qualora) | S2 [ lei=you:lei+POLITE ] | X2 non=not>fail-to | V2 restituisse=repay+SUBJUNCTIVE+PAST | O2 il=DEFINITE prestito=loan | T2 nei_termini=on-time:nei_termini , | V@verb-before-new-subject matureranno=accrue+FUTURE | S@new-subject-last ulteriori=additional interessi=interest-money .
      also:
        - L2 S2 X2 V2 (O2 T2) , (S V) / (S V) L2 S2 X2 V2 (O2 T2)
        - qualora lei non restituisse il prestito nei termini, matureranno interessi ulteriori.
      not: restituisse > restituisce / restituirebbe / restituirà @verb-form-after(qualora,SUBJUNCTIVE)
    remote-condition.3:
      say: M nell'~=in+DEFINITE improbabile=unlikely caso=case@remote-condition-with(nell'improbabile_caso_di) di=of [ una=INDEFINITE ] controversia=dispute , | S un'~=INDEFINITE esperta=expert:l'esperta indipendente=independent | V farà_da_mediatrice=mediate:fare_da_mediatore+FUTURE .
      also: M , V S / S V M / S , M , V
    remote-condition.4:
      say: L2 qualora=if:qualora@remote-condition-with(qualora) | V2@verb-before-new-subject sorgessero=arise+SUBJUNCTIVE+PAST | S2 dubbi=doubt-noun | M2 sull'~=about+DEFINITE autenticità=authenticity del=of+DEFINITE quadro=painting , | V rimborseremo=refund-verb+we+FUTURE | O l'~=DEFINITE intero=whole prezzo=price .
      also:
        - V O L2 V2 S2 M2 / L2 M2 V2 S2 , V O
        - L2 S2 (V2 M2) , V O
      not: sorgessero > sorgono / sorgerebbero @verb-form-after(qualora,SUBJUNCTIVE) / sorgesse @verb-agrees
    remote-condition.5:
      say: L2 se=if | S2 gli=DEFINITE acquirenti=buyer | V2 dovessero=must+SUBJUNCTIVE+PAST@remote-condition-with(se_dovessero) | V2b ritirarsi=withdraw | P2 dalla=from+DEFINITE vendita=sale , | V perderebbero=forfeit+they+CONDITIONAL | M irrevocabilmente=irrevocably | O la=DEFINITE caparra=deposit .
      also: (L2 S2 V2 V2b P2 , / L2 V2 V2b P2 , S2 / S2 , L2 V2 V2b P2 ,) V (M O) / S2 V (M O) L2 V2 V2b P2
    story.1:
      say: L2 prima=before di=LINKER | V2 lasciare=leave-behind+INFINITIVE | O2 il=DEFINITE gatto=cat | R2 a=to Mia=mia , | S il=DEFINITE signor_Silva=mr-silva | R le=she:le+DATIVE | V consegnò=hand-verb+AORIST | O un=INDEFINITE contratto=contract dettagliato=detailed .
    story.2:
      say: S il=DEFINITE gatto=cat | V ha=have>be | O diritto=right-entitlement>entitled al=to+DEFINITE divano=sofa , | L2 e=and | S2 lei=you:lei+POLITE | V2 è=be | C2 tenuta=obliged | V2b a=LINKER servire=serve | O2 la=DEFINITE colazione=breakfast | T2 alle=at+DEFINITE cinque=five .
      clauses: 2=main
    story.3:
      say: L2 qualora=if:qualora | S2 lei=you:lei+POLITE | X2 non=not>fail-to | V2 si=REFLEXIVE svegliasse=wake-up+SUBJUNCTIVE+PAST , | S il=DEFINITE gatto=cat | V esprimerà=express+FUTURE | M senza=without indugio=delay:l'indugio | O le=DEFINITE proprie=own>its rimostranze=grievance .
    story.4:
      say: S Mia=mia | V obbedì=obey+AORIST | M diligentemente=diligently | L2 e=and | T2 per=for un'~=INDEFINITE intera=whole settimana=week | X2 non=not | V2 fu=be+AORIST | T2b mai=never | C2 in_ritardo=late .
      clauses: 2=main
    story.5:
      say: L2 quando=when-link | S2 il=DEFINITE signor_Silva=mr-silva | V2 tornò=return+AORIST , | S i=DEFINITE clienti=client di=of Mia=mia , sbalorditi=astonished , | O lo=he:lo | V supplicarono=beg+AORIST | V3 di=LINKER prorogare=prolong+INFINITIVE | O3 il=DEFINITE contratto=contract .
      clauses: 3=Ob
  questions:
    - Che cosa imponeva a Mia il contratto? | Di servire la colazione alle cinque. | Di annaffiare il giardino. | Di telefonare ogni sera.
    - Perché i clienti volevano che il contratto continuasse? | Mia era finalmente puntuale. | Mia aveva abbassato i prezzi. | Si divertivano a giocare con il gatto.

research:
  title: La ricerca
  patterns:
    to-what-extent:
      name: Dire fino a che punto una cosa è vera
      shape:
        - S V in che misura S V
        - S V nella misura in cui S V
      notes: extent-with(in_che_misura) extent-with(nella_misura_in_cui)
    denying-an-inference:
      name: Respingere una conclusione affrettata
      shape:
        - S non significa che S V
        - il fatto che S V non significa che S V
      notes: deny-inference-with(non_significa_che) subjunctive-for-unreal
      forms: è corretta → non significa che sia corretta
  sentences:
    to-what-extent.1:
      say: S lo=DEFINITE studio=study-noun | V esamina=examine | M2 in=in che=which:che misura=extent@extent-with(in_che_misura) | S2 la=DEFINITE mancanza=lack-noun di=of sonno=sleep-noun | V2 incida=affect+SUBJUNCTIVE | O2 sulle=on+DEFINITE capacità=ability cognitive=cognitive .
      clauses: 2=O
      also: S V M2 V2 (O2 S2)
      not: in che misura > che misura @word-needed(in) / in cui misura / di che misura @fixed-expression(in_che_misura)
    to-what-extent.2:
      say: X non=not | V sappiamo=know+we | T ancora=yet | M2 in=in quale=which misura=extent@extent-with(in_quale_misura) | S2 il=DEFINITE rumore=noise | V2 ostacoli=hinder+SUBJUNCTIVE | O2 la=DEFINITE comunicazione=communication tra=between [ le=DEFINITE ] balene=whale .
      clauses: 2=O
      also: T X V M2 S2 V2 O2
      not: in quale > in quali @word-agrees-with(quale,misura) / in cosa @fixed-expression(in_quale_misura) / quale @word-needed(in)
    to-what-extent.3:
      say: S un'~=INDEFINITE ipotesi=hypothesis | V è=be | C utile=useful | M solo=only nella=in+DEFINITE misura=extent@extent-with(nella_misura_in_cui) | M2 in=in cui=RELATIVE | V2 può=can+it | V2b essere=PASSIVE verificata=test-verb .
      clauses: 2=in-M
      also:
        - M M2 V2 V2b S V C
        - un'ipotesi è solo utile nella misura in cui può essere verificata.
      not: in cui > in che / in quale / cui @fixed-expression(nella_misura_in_cui)
    to-what-extent.4:
      say: V avevo=AUXILIARY+i+PAST_PERFECT sottovalutato=underestimate | M2 fino_a=to:fino_a che=which:che punto=degree:il_punto@extent-with(fino_a_che_punto) | S2 i=DEFINITE miei=my [ stessi=same>own ] preconcetti=preconception | V2 potessero=can+SUBJUNCTIVE+PAST | V2b falsare=skew | O2 i=DEFINITE risultati=result .
      clauses: 2=O
    to-what-extent.5:
      say: M in=in che=which:che misura=extent@extent-with(in_che_misura) | S l'~=DEFINITE accuratezza=accuracy delle=of+DEFINITE sue=your:suo+POLITE previsioni=forecast | V dipende=depend | O dai=from+DEFINITE dati=data meteorologici=meteorological locali=local ?
      also:
        - S M V O / M V O S
        - M V S O
    denying-an-inference.1:
      say: S una=INDEFINITE correlazione=correlation tra=between due=two cose=thing | X non=not | V significa=mean@deny-inference-with(non_significa_che) | L2 che=that-clause | S2 [ l'~=DEFINITE ] una=one | V2 causi=cause+SUBJUNCTIVE | O2 l'~=DEFINITE altra=other .
      clauses: 2=O
      not: causi > causare / causando @form-needed(SUBJUNCTIVE) / causino @verb-agrees
    denying-an-inference.2:
      say: S [ il=DEFINITE solo=only fatto=fact>because ] | L2 che=that-clause | S2 un=INDEFINITE illustre=eminent professore=professor | V2 sostenga=support+SUBJUNCTIVE | O2 una=INDEFINITE teoria=theory | X non=not | V significa=mean@deny-inference-with(non_significa_che) | L3 che=that-clause | V3 sia=be+it+SUBJUNCTIVE | C3 corretta=correct .
      clauses: 2=in-S 3=O
      also:
        - il solo fatto che un professore illustre sostenga una teoria non significa che sia corretta.
        - il fatto che un illustre professore sostenga una teoria non significa che sia corretta.
        - il fatto che un professore illustre sostenga una teoria non significa che sia corretta.
        - solo il fatto che un illustre professore sostenga una teoria non significa che sia corretta.
    denying-an-inference.3:
      say: S il=DEFINITE cambiamento=change-noun | V è=be | C quasi=almost impercettibile=imperceptible , | L2 ma=but | X2 non=not | V2 ne=from+it:ne consegue=follow-logically@deny-inference-with(non_ne_consegue_che) | L3 che=that-clause | V3 possiamo=can+we+SUBJUNCTIVE | V3b ignorarlo=ignore+it .
      clauses: 2=main 3=S2
      not: non ne consegue che > ne non consegue che @word-before-word(non,ne) / non ne conseguono che @verb-agrees / non ne consegue di @that-clause-with(che)
    denying-an-inference.4:
      say: V2 aver=AUXILIARY+INFINITIVE trovato=find+PAST | P2 qui=here | O2 questi=this manufatti=artifact | X non=not | V dimostra=prove@deny-inference-with(non_dimostra_che) | L3 che=that-clause | V3 siano=AUXILIARY+they+SUBJUNCTIVE stati=PASSIVE prodotti=make:produrre | P3 qui=here .
      clauses: 2=S 3=O
      also: V2 O2 P2 X V L3 V3 P3
    denying-an-inference.5:
      say: M da=from prove=evidence così=so-degree>such scarse=meager | X non=not | V si=one-general può=can | Vb concludere=conclude@deny-inference-with(non_si_può_concludere_che) | L2 che=that-clause | S2 questo=this additivo_alimentare=food-additive | V2 sia=be+SUBJUNCTIVE | C2 innocuo=harmless .
      clauses: 2=O
      also:
        - X V Vb (M L2-S2-V2-C2)
        - da così scarse prove non si può concludere che questo additivo alimentare sia innocuo.
        - non si può concludere da così scarse prove che questo additivo alimentare sia innocuo.
      not: non si può > si non può @word-before-word(non,si) / non si possono @verb-agrees / non si può di @word-not-needed(di)
    story.1:
      say: S Nina=nina | V stava=PROGRESSIVE+IMPERFECT misurando=measure | M2 fino_a=to:fino_a che=which:che punto=extent:il_punto | S2 il=DEFINITE colore=color | V2 influenzasse=influence-verb+SUBJUNCTIVE+PAST | O2 il=DEFINITE comportamento=behavior delle=of+DEFINITE api=bee .
      clauses: 2=O
    story.2:
      say: S i=DEFINITE risultati=result | V sembravano=seem+IMPERFECT | C inequivocabili=unequivocal , | L2 poiché=because:poiché | S2 quasi=almost tutte=all>every le=DEFINITE api=bee | V2 volavano=fly+IMPERFECT | P2 sui=on+DEFINITE fiori=flower blu=blue accanto=next-to alla=to+DEFINITE staccionata=fence di=of Sara=sara .
    story.3:
      say: S il=DEFINITE fatto=fact | L2 che=that-clause | V2 si=REFLEXIVE radunino=gather+they+SUBJUNCTIVE | P2 lì=there | X non=not | V dimostra=prove | L3 che=that-clause | V3 preferiscano=prefer+they+SUBJUNCTIVE | O3 il=DEFINITE blu=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V risultò=turn-out+AORIST | L2 che=that-clause | S2 la=DEFINITE figlioletta=daughter:la_figlioletta+small di=of Sara=sara | V2 serviva=serve+IMPERFECT | M2 di_nascosto=surreptitiously | O2 acqua=water e=and zucchero=sugar | R2 alle=to+DEFINITE api=bee .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V rivide=revise+AORIST | O la=DEFINITE propria=own>her metodologia=methodology | L2 e=and , | P2 nell'~=in+DEFINITE articolo=article pubblicato=publish+PARTICIPLE , | V2 ringraziò=thank+AORIST | O2 la=DEFINITE sua=her collega=colleague più=more>most giovane=young .
      clauses: 2=main
  questions:
    - Perché le api si radunavano vicino alla staccionata? | Una bambina dava loro acqua e zucchero. | Preferivano i fiori blu. | Lì non c'era vento.
    - Chi fu ringraziato da Nina nell'articolo? | La figlia di Sara. | Il suo professore. | Il signor Silva.

diplomacy:
  title: Diplomazia
  patterns:
    softened-disagreement:
      name: Dissentire con garbo
      shape:
        - mi chiedo se S non sia C
        - può darsi che S V , ma …
        - forse mi sbaglio , ma …
      notes: soften-with(mi_chiedo_se) soften-with(può_darsi_che) subjunctive-for-unreal
    tactful-refusal:
      name: Rifiutare con tatto
      shape:
        - pur V+ndo O , temo di V+re
        - V+rei volentieri O , ma purtroppo …
      notes: tactful-refusal-with(temo_di) tactful-refusal-with(purtroppo) although-with(pur)
      forms: apprezzo → pur apprezzando
  sentences:
    softened-disagreement.1:
      say: X con_tutto_il_rispetto=with-all-due-respect , | V mi=REFLEXIVE chiedo=wonder+i@soften-with(mi_chiedo_se) | L2 se=whether | S2 questa=this tattica=tactic | V2 [ non=PARTICLE@empty-negative(mi_chiedo_se) ] sia=be+SUBJUNCTIVE>may+be | C2 un_po'=a-little>somewhat controproducente=counterproductive .
      clauses: 2=O
      also: V , X , L2 S2 V2 C2 / V L2 S2 V2 C2 , X / X , V L2 V2 C2 S2 / V L2 , X , S2 V2 C2
      not: mi chiedo se > mi chiedo che @indirect-question-with(se) / mi chiedo di se @word-not-needed(di) / si chiedo se @reflexive-verb(mi)
    softened-disagreement.2:
      say: V capisco=understand+i | O la=DEFINITE tua=your frustrazione=frustration , | L2 ma=but | X2 non=not | V2 sono=be+i | C2 sicuro=certain@soften-with(non_sono_sicuro_che) | L3 [ che=that-clause ] | S3 [ lui=he ] | V3 abbia=AUXILIARY+SUBJUNCTIVE agito=act+PAST | M3 per=for>because-of cattiveria=malice .
      clauses: 2=main 3=O2
      not: abbia > avere @form-needed(SUBJUNCTIVE) / sia @auxiliary-choice(agire,avere) / abbiano @verb-agrees
    softened-disagreement.3:
      say: V può_darsi=may+quite-possibly@soften-with(può_darsi_che) | L2 [ che=that-clause ] | S2 tu=you | V2 abbia=have+SUBJUNCTIVE>be | O2 ragione=reason:la_ragione>right-person , | L3 ma=but | S3 un=INDEFINITE tono=tone più=more conciliante=conciliatory | X3 non=not | O3 [ ci=we:ci ] | V3 aiuterebbe=help+CONDITIONAL | M3 di_più=more:di_più ?
      clauses: 2=S 3=main
      also:
        - V L2 (S2 V2-O2) , L3 (S3 X3-O3-V3-M3)
        - V L2 V2 O2 , L3 (S3 X3-O3-V3-M3) ~S2
    softened-disagreement.4:
      say: S [ noi=we ] | V vediamo=see | O la=DEFINITE questione=matter | M in=in modo=way leggermente=slightly@soften-with(leggermente) diverso=different>differently , | L2 poiché=because:poiché | S2 la=DEFINITE redditività=profitability | X2 non=not | V2 è=be | C2 la=DEFINITE nostra=our unica=sole preoccupazione=concern .
      also: L2 S2 X2 V2 C2 , S V (O M) / S V M O , L2 S2 X2 V2 C2
    softened-disagreement.5:
      say: X forse=perhaps@soften-with(forse_mi_sbaglio) | V [ mi=REFLEXIVE ] sbaglio=be:sbagliarsi+mistaken+i , | L2 ma=but | S2 queste=this cifre=figure-number | X2 non=not | V2 sembrano=seem | V2b avvalorare=substantiate | O2 la=DEFINITE sua=your:suo+POLITE affermazione=claim-noun .
      clauses: 2=main
      also: (X V) , L2 S2 (V2 X2) V2b O2
      not: sembrano avvalorare > sembra avvalorare @verb-agrees / sembrano di avvalorare @word-not-needed(di) / sembrano avvalorano @one-verb-changes
    tactful-refusal.1:
      say: L2 pur=although:pur | V2 apprezzando=appreciate+GERUND | O2 la=DEFINITE sua=your:suo+POLITE generosa=generous proposta=proposition , | V temo=fear-verb+i>regret+i@tactful-refusal-with(temo_di) | V3 di=LINKER dover=must+INFINITIVE | V3b declinare=decline .
      clauses: 3=O
      also:
        - V V3 V3b , L2 V2 O2
        - pur apprezzando la sua proposta generosa, temo di dover declinare.
        - temo di dover declinare, pur apprezzando la sua proposta generosa.
      not: apprezzando > apprezzo / apprezzare / apprezzi @verb-form-after(pur,GERUND)
    tactful-refusal.2:
      say: V ci=REFLEXIVE rammarichiamo=regret+we@tactful-refusal-with(ci_rammarichiamo) | L2 di=LINKER>that-clause | X2 non=not | V2 essere=be+INFINITIVE | C2 in_grado=able | V2b di=LINKER sovvenzionare=subsidize | O2 il=DEFINITE vostro=your:vostro festival=festival | T2 quest'~=this anno=year .
      clauses: 2=O
      also:
        - (T2 V) L2 X2 V2 C2 V2b O2 / V L2 X2 V2 C2 (T2 V2b) O2
        - V L2 X2 V2 T2 C2 V2b O2
      not: non essere > non siamo / non essendo @verb-form-after(di,INFINITIVE) / no essere @word-for-this-sense(non,no)
    tactful-refusal.3:
      say: V sono=be+i | C commossa=touched | M dalla=by+DEFINITE vostra=your:vostro fiducia=trust-noun , | L2 ma=but | V2 preferirei=prefer+i+CONDITIONAL@soften-with(preferirei) | X2 non=not | V2b fare=do>act | C2 da=as:da intermediaria=intermediary:l'intermediaria .
      clauses: 2=main
    tactful-refusal.4:
      say: V curerei=edit+i+CONDITIONAL | M volentieri=gladly | O l'~=DEFINITE antologia=anthology , | L2 ma=but | X2 purtroppo=unfortunately@tactful-refusal-with(purtroppo) | S2 la=DEFINITE mia=my agenda=schedule:l'agenda | V2 è=be | C2 piena=full .
      clauses: 2=main
      also: (V (M O) / M V O) , L2 ((X2 S2) V2 C2 / S2 V2 (X2 C2))
    tactful-refusal.5:
      say: L2 pur=although:pur | X2 non=not | V2 essendo=be+GERUND | C2 contrari=averse | M2 a=to una=INDEFINITE futura=future-adj collaborazione=collaboration , | X purtroppo=unfortunately@tactful-refusal-with(purtroppo) | Xb non=not | V possiamo=can+we | Vb accettare=accept | O queste=this condizioni=terms .
      also:
        - L2 X2 V2 C2 M2 , Xb V (X Vb-O) / X Xb V Vb O , L2 X2 V2 C2 M2 / X , L2 X2 V2 C2 M2 , Xb V Vb O
        - pur non essendo contrari a una collaborazione futura, purtroppo non possiamo accettare queste condizioni.
        - L2 X2 V2 C2 M2 , Xb V Vb X O / Xb V X Vb O , L2 X2 V2 C2 M2
        - pur non essendo contrari a una collaborazione futura, non possiamo purtroppo accettare queste condizioni.
        - purtroppo non possiamo accettare queste condizioni, pur non essendo contrari a una collaborazione futura.
      not: essendo > siamo / essere / saremmo @verb-form-after(pur,GERUND)
    story.1:
      say: S Omar=omar , | S2 che=RELATIVE | V2 si=REFLEXIVE>self riteneva=consider-regard+IMPERFECT | C2 un=INDEFINITE virtuoso=virtuoso della=of+DEFINITE chitarra=guitar , | V si=REFLEXIVE offrì=offer+AORIST | Vb di=LINKER suonare=play-music | T ogni=every sera=evening | P nel=in+DEFINITE ristorante=restaurant di=of Tom=tom .
      clauses: 2=in-S
    story.2:
      say: L2 pur=although:pur | V2 apprezzando=value-verb+GERUND | O2 la=DEFINITE tua=your offerta=offer-noun , | X non=not | V potrei=can+i+CONDITIONAL | Vb privare=deprive | O la=DEFINITE tua=your famiglia=family | M della=of+DEFINITE tua=your compagnia=companionship .
    story.3:
      say: V è=be | C premuroso=thoughtful | M da_parte_tua=you:da_parte_tua , | L2 ma=but | X2 forse=perhaps | V2 sopravvaluti=overestimate+you | M2 leggermente=slightly | O2 il=DEFINITE nostro=our sacrificio=sacrifice .
      clauses: 2=main
    story.4:
      say: T alla_fine=eventually>finally | S Tom=tom | V confessò=confess+AORIST | L2 che=that-clause | T2 una_volta=once | S2 le=DEFINITE canzoni=song malinconiche=melancholy di=of Omar=omar | V2 avevano=AUXILIARY+PAST_PERFECT fatto=CAUSATIVE piangere=cry | O2 due=two clienti=customer .
      clauses: 2=O
    story.5:
      say: T adesso=now | S Omar=omar | V suona=play-music | Tb solo=only all'~=at+DEFINITE ora_di_chiusura=closing-time , | L2 e=and | S2 gli=DEFINITE ospiti=guest | V2 si=REFLEXIVE dileguano=disperse:dileguarsi | T2 in=in>within pochi=few minuti=minute .
      clauses: 2=main
  questions:
    - Perché all'inizio Tom rifiutò? | Le canzoni di Omar avevano fatto piangere dei clienti. | Omar voleva troppi soldi. | Il ristorante era troppo piccolo.
    - Quando suona Omar adesso? | All'ora di chiusura. | A pranzo. | Solo ai compleanni.

literature:
  title: Letteratura
  patterns:
    setting-a-scene:
      name: Descrivere una scena
      shape:
        - S V+va P
        - P V+va S
      notes: imperfective-for-ongoing place-first new-subject-last
      forms:
        - luccicare → luccicava
        - sorgere → sorgeva
    foreshadowing:
      name: Anticipare ciò che accadrà
      shape:
        - non sapeva che S avrebbe V+to
        - T S avrebbe V+to O
      notes: foreshadow-with(avrebbe_cambiato) form-needed(CONDITIONAL)
      forms:
        - cambierà → avrebbe cambiato
        - sarà → sarebbe stato
  sentences:
    setting-a-scene.1:
      say: S il=DEFINITE lago=lake | V luccicava=shimmer+IMPERFECT@imperfective-for-ongoing | P al=at+DEFINITE chiaro_di_luna=moonlight , | L2 e=and | S2 una=INDEFINITE campana=bell lontana=distant | V2 riecheggiava=echo-verb+IMPERFECT | P2 nella=in+DEFINITE>through valle=valley .
      clauses: 2=main
      also:
        - (S V P / P (S V)) , L2 (S2 V2 P2 / P2 (S2 V2) / V2 P2 S2)
        - il lago luccicava al chiaro di luna, e una lontana campana riecheggiava nella valle.
        - al chiaro di luna il lago luccicava, e una lontana campana riecheggiava nella valle.
        - il lago luccicava al chiaro di luna, e nella valle riecheggiava una lontana campana.
      not: luccicava > luccicavano @verb-agrees / luccicando / luccicato @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P in=in fondo=bottom>end al=to+DEFINITE frutteto=orchard | V@verb-before-new-subject sorgeva=arise+IMPERFECT>stand@imperfective-for-ongoing | S@new-subject-last una=INDEFINITE casa=house austera=austere con=with una=INDEFINITE traballante=rickety scala=staircase di_legno=wooden .
      also:
        - S V P / V P S
        - in fondo al frutteto sorgeva una casa austera con una scala di legno traballante.
        - una casa austera con una scala di legno traballante sorgeva in fondo al frutteto.
        - in fondo al frutteto sorgeva una casa austera con una scala traballante di legno.
        - in fondo al frutteto sorgeva una austera casa con una traballante scala di legno.
        - in fondo al frutteto sorgeva una austera casa con una scala di legno traballante.
      not: sorgeva > sorgevano @verb-agrees / si sorgeva @word-not-needed(si) / sorgendo @form-needed(IMPERFECT)
    setting-a-scene.3:
      say: P fuori=outside-adv | V@verb-before-new-subject soffiava=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last la=DEFINITE burrasca=gale , | L2 mentre=while | P2 dentro=inside-adv | S2 i=DEFINITE viaggiatori=traveler | V2 si=REFLEXIVE stringevano=huddle+IMPERFECT | P2b intorno=around a=to una=INDEFINITE candela=candle tremolante=flicker+PARTICIPLE .
      also:
        - (P (V S) / S V P) , L2 (P2 S2) V2 P2b / L2 P (V S) , (P2 S2) V2 P2b
        - S P V , L2 (P2 S2) V2 P2b / L2 S V P , (P2 S2) V2 P2b
        - fuori soffiava la burrasca, mentre dentro i viaggiatori si stringevano intorno a una tremolante candela.
    setting-a-scene.4:
      say: P in_alto=high-adv>high , sopra=over la=DEFINITE città=town addormentata=asleep>sleep , | S un=INDEFINITE gufo=owl solitario=solitary | V stava=be:stare+IMPERFECT@imperfective-for-ongoing appollaiato=perch | Pb su=on un=INDEFINITE elaborato=elaborate>ornate balcone=balcony di=of ferro=iron .
      also:
        - P , Pb V S / S V Pb , P / P , V (S Pb)
        - in alto, sopra la città addormentata, un gufo solitario stava appollaiato su un balcone di ferro elaborato.
        - in alto, sopra la città addormentata, un solitario gufo stava appollaiato su un elaborato balcone di ferro.
        - S , P , V Pb / S V P , Pb
        - in alto, sopra la città addormentata, un gufo solitario stava appollaiato su un balcone elaborato di ferro.
    setting-a-scene.5:
      say: S la=DEFINITE marea=tide | V calava=ebb+IMPERFECT@imperfective-for-ongoing , | L2 e=and | S2 il=DEFINITE porto=harbor vuoto=empty | V2 odorava=smell+IMPERFECT | M2 di=of sale=salt .
      clauses: 2=main
      also: V S , L2 S2 V2 M2 / S2 V2 M2 , L2 (S V)
      not: calava > era calando / calare @form-needed(IMPERFECT) / calavano @verb-agrees
    foreshadowing.1:
      say: S [ lei=she ] | X non=not | V sapeva=know+IMPERFECT | L2 che=that-clause | S2 quell'~=that>this inezia=trifle | V2 avrebbe=AUXILIARY+CONDITIONAL@foreshadow-with(avrebbe_cambiato) cambiato=change | O2 il=DEFINITE corso=course-direction della=of+DEFINITE sua=her vita=life .
      clauses: 2=O
      not: avrebbe cambiato > cambierebbe @foreshadow-with(avrebbe_cambiato) / avrebbe cambiare @verb-form-after(avrebbe,PARTICIPLE) / avrebbero cambiato @verb-agrees
    foreshadowing.2:
      say: T anni=year dopo=later | S [ lui=he ] | V avrebbe=AUXILIARY+CONDITIONAL@foreshadow-with(avrebbe_ricordato) ricordato=remember | O il=DEFINITE suo=her sorriso=smile-noun imperscrutabile=inscrutable | L2 e=and | V2 ne=its:ne avrebbe=AUXILIARY+CONDITIONAL | T2 finalmente=finally | V2b capito=understand | O2 il=DEFINITE significato=meaning .
      clauses: 2=main
      also:
        - ((T S) V / S V T) O L2 (V2 (T2 V2b) / T2 V2 V2b) O2
        - anni dopo lui avrebbe ricordato il suo imperscrutabile sorriso e ne avrebbe finalmente capito il significato.
        - anni dopo lui avrebbe ricordato il suo imperscrutabile sorriso e finalmente ne avrebbe capito il significato.
    foreshadowing.3:
      say: S nessuno=nobody di=of noi=we | V sospettava=suspect+IMPERFECT | T allora=at-that-time | L2 che=that-clause | S2 quella=that pioggia=rain lieve=gentle | V2 preannunciasse=herald+SUBJUNCTIVE+PAST@foreshadow-with(preannunciasse) | O2 l'~=DEFINITE alluvione=flood del=of+DEFINITE secolo=century .
      clauses: 2=O
      also:
        - (S T) V L2 S2 V2 O2
        - nessuno di noi sospettava allora che quella lieve pioggia preannunciasse l'alluvione del secolo.
        - allora nessuno di noi sospettava che quella lieve pioggia preannunciasse l'alluvione del secolo.
        - nessuno di noi allora sospettava che quella lieve pioggia preannunciasse l'alluvione del secolo.
    foreshadowing.4:
      say: V sarebbe=AUXILIARY+it+CONDITIONAL@foreshadow-with(sarebbe_stata) stata=be | C la=DEFINITE loro=their ultima=last estate=summer insieme=together | T prima=before della=of+DEFINITE rottura=rift tra=between le=DEFINITE [ loro=their ] famiglie=family .
      also: T , V C
      not: sarebbe stata > avrebbe stata @auxiliary-choice(stato,essere) / sarebbe essere @verb-form-after(sarebbe,PARTICIPLE) / sarebbero stata @verb-agrees
    foreshadowing.5:
      say: T alla_fine=eventually | S il=DEFINITE tempo=time | R mi=i:mi | V avrebbe=AUXILIARY+CONDITIONAL@foreshadow-with(avrebbe_dato) dato_ragione=vindicate , | L2 ma=but | T2 quella=that sera=evening | S2 il=DEFINITE mio=my avvertimento=warning | V2 fu=PASSIVE+AORIST accolto=receive:accogliere | M2 con=with derisione=derision .
      clauses: 2=main
      also:
        - ((T S) R V / S R V T) , L2 ((T2 S2) V2 M2 / S2 V2 M2 T2)
        - (T S) R V , L2 S2 V2 T2 M2
        - il tempo mi avrebbe alla fine dato ragione, ma quella sera il mio avvertimento fu accolto con derisione.
      not: avrebbe > sarebbe @auxiliary-choice(dare,avere) / avesse @form-needed(CONDITIONAL) / avrei @verb-agrees
    story.1:
      say: S la=DEFINITE nebbia=fog | V si=REFLEXIVE stendeva=lie:stendersi+IMPERFECT | P sul=on+DEFINITE fiume=river , | L2 e=and | S2 una=INDEFINITE figura=figure-person sconsolata=forlorn | V2 sedeva=sit:sedere+IMPERFECT | V3 aspettando=wait+GERUND | O3 l'~=DEFINITE ultimo=last autobus=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V era=be+IMPERFECT | C Leo=leo , | S2 che=RELATIVE | V2 rimuginava=brood+IMPERFECT | O2 sul=about+DEFINITE romanzo=novel | O3 che=RELATIVE | S3 nove=nine editori=publisher | V3 avevano=AUXILIARY+PAST_PERFECT | T3 già=already | V3b respinto=reject .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: V lasciò=leave-behind+he+AORIST | O il=DEFINITE manoscritto=manuscript | P sulla=on+DEFINITE panchina=bench , | L2 senza=without>not | V2 sapere=know+INFINITIVE | L3 che=that-clause | V3 sarebbe=AUXILIARY+it+CONDITIONAL tornato=return | T3 entro=within una=INDEFINITE settimana=week .
      clauses: 3=O2
    story.4:
      say: S l'~=DEFINITE autista=driver dell'~=of+DEFINITE autobus=bus | O lo=it:lo | V trovò=find+AORIST , | O2 lo=it:lo | V2 lesse=read+AORIST | T2 in_una_notte=overnight | L3 e=and | O3 lo=it:lo | V3 passò=hand-verb:passare+AORIST | R3 alla=to+DEFINITE figlia=daughter , una=INDEFINITE redattrice=editor:la_redattrice .
      clauses: 2=main 3=main
    story.5:
      say: S il=DEFINITE manoscritto=manuscript>it | V tornò=return+AORIST | M con=with un=INDEFINITE contratto=contract e=and un=INDEFINITE biglietto=note dell'~=of+DEFINITE autista=driver , | S2 che=RELATIVE | V2 pretendeva=demand+IMPERFECT | O2 un=INDEFINITE seguito=sequel .
      clauses: 2=in-M
  questions:
    - Leo dove lasciò il manoscritto? | Su una panchina. | Sull'autobus. | In biblioteca.
    - Chi era la redattrice? | La figlia dell'autista. | La moglie dell'autista. | Un'amica di Mia.

layers:
  title: Scatole cinesi
  patterns:
    nested-clauses:
      name: Inserire un pensiero dentro un altro
      shape: S V che S che V … V …
      notes: nested-clauses that-clause-with(che) relative-after-noun
    the-aside:
      name: Inserire un inciso
      shape:
        - S , va detto , V …
        - S , come V , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V@verb-before-clause sospetto=suspect+i | L2 [ che=that-clause ] | S2 l'~=DEFINITE uomo=man | S3 che=RELATIVE@nested-clauses | R3 ci=we:ci | V3 ha=AUXILIARY venduto=sell+PAST | O3 questo=this orologio=clock antico=antique | V2 abbia=AUXILIARY+SUBJUNCTIVE inventato=fabricate+PAST | O2 tutta=whole:tutto la=DEFINITE storia=story della=of+DEFINITE sua=its origine=origin .
      clauses: 2=O 3=in-S2
      also: sospetto che l'uomo che ci ha venduto questo antico orologio abbia inventato tutta la storia della sua origine.
      not: uomo che ci > uomo chi ci @word-for-this-sense(che,chi) / uomo ci @word-needed(che) / uomo cui ci @word-for-this-sense(che,cui)
    nested-clauses.2:
      say: S la=DEFINITE curatrice=curator:la_curatrice | V ha=AUXILIARY ammesso=admit+PAST | L2 che=that-clause | S2 il=DEFINITE vaso=vase | O3 che=RELATIVE@nested-clauses | S3 il=DEFINITE museo=museum | V3 aveva=AUXILIARY+PAST_PERFECT comprato=buy | V2 era=be+IMPERFECT | C2 una=INDEFINITE copia=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 O3 V3 S3 V2 C2
      not: vaso che > vaso @word-needed(che) / vaso quale @word-for-this-sense(che,quale) / vaso cui @word-for-this-sense(che,cui)
    nested-clauses.3:
      say: V@verb-before-clause sai=know+you | L2 se=whether | S2 gli=DEFINITE autisti=driver | S3 i=DEFINITE cui=whose-link@nested-clauses camion=truck | V3 si=RECIPROCAL sono=AUXILIARY scontrati=collide+PAST | T3 ieri=yesterday | V2 sono=be | T2 ancora=still | P2 in=in ospedale=hospital ?
      clauses: 2=O 3=in-S2
      also: V L2 S2 S3 T3 V3 V2 T2 P2 / V L2 V2 T2 P2 S2 S3 (V3 T3)
      not: i cui > cui @word-needed(i) / i quali / i che @whose-with(i_cui)
    nested-clauses.4:
      say: V sono=be+i | C contento=glad | L2 che=that-clause | S2 il=DEFINITE capitolo=chapter | O3 che=RELATIVE@nested-clauses | S3 la=DEFINITE [ mia=my ] redattrice=editor:la_redattrice | V3 riteneva=consider-regard+IMPERFECT | C3 superfluo=superfluous | V2 sia=AUXILIARY+SUBJUNCTIVE diventato=become+PAST | C2 il=DEFINITE preferito=favorite dei=of+DEFINITE lettori=reader .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S i=DEFINITE medici=doctor | V avvertono=warn | L2 che=that-clause | S2 le=DEFINITE persone=person>people | S3 che=RELATIVE@nested-clauses | V3 dormono=sleep | M3 troppo=too poco=little-amount | V2 sono=be | C2 più=more soggette=prone | M2 alle=to+DEFINITE infezioni=infection .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S la=DEFINITE decisione=decision , | X@aside-after-phrase va=go>must@fixed-expression(va_detto) detto=say , | V è=AUXILIARY stata=PASSIVE presa=take>make | M troppo=too in_fretta=quickly e=and senza=without [ alcuna=any:alcuno ] consultazione=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - la decisione, va detto, è stata presa senza alcuna consultazione e troppo in fretta.
        - la decisione è stata, va detto, presa troppo in fretta e senza alcuna consultazione.
      not: va detto > va dire / va dicendo / vanno detto @fixed-expression(va_detto)
    the-aside.2:
      say: S [ il=DEFINITE ] mio=my fratello_maggiore=older-brother , | S2 che=RELATIVE | X2 tra_l'altro=incidentally@extra-information | V2 detesta=abhor | O2 i=DEFINITE discorsi=speech lunghi=long , | V ha=AUXILIARY parlato=speak+PAST | T@duration-after-verb [ per=for ] quasi=almost due=two ore=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 (X2 O2) , V T
        - il mio fratello maggiore, che tra l'altro detesta i lunghi discorsi, ha parlato per quasi due ore.
        - il mio fratello maggiore, che tra l'altro detesta i discorsi lunghi, ha parlato quasi per due ore.
      not: che > chi @word-for-this-sense(che,chi) / cui @word-for-this-sense(che,cui) / quale @word-for-this-sense(che,quale)
    the-aside.3:
      say: S la=DEFINITE strada=road di=of montagna=mountain , | L2 come=as@extra-information | X2@adverb-before-verb [ probabilmente=probably ] | V2 ricorderà=remember+you+FUTURE , | V è=be | C notoriamente=notoriously insidiosa=treacherous | T in=in inverno=winter .
      also:
        - S , L2 (X2 V2) , (T V-C) / L2 (X2 V2) , ((T S) V C / S V C T) / T S , L2 X2 V2 , V C / S V C T , L2 X2 V2
        - S T , L2 (X2 V2) , V C / S V , L2 (X2 V2) , C T / T , L2 (X2 V2) , S V C
      not: come > come che @word-not-needed(che) / come_se @word-for-this-sense(come,come_se) / quale @word-for-this-sense(come,quale)
    the-aside.4:
      say: S la=DEFINITE [ sua=her ] somiglianza=resemblance con=with la=DEFINITE madre=mother , | L2@linker-first [ e=and@extra-information ] | X2 non=not | V2 esagero=exaggerate+i , | V è=be | C davvero=really impressionante=uncanny .
      clauses: 2=main
      also: S V C , L2 X2 V2 / S V , L2 X2 V2 , C
    the-aside.5:
      say: S il=DEFINITE nostro=our metodo=method , | L2 se=if@extra-information | C2@emphasis-first metodo=method | V2 si=one-general può=can | V2b chiamare=call-name:chiamare , | T all'inizio=at-first | V era=be+IMPERFECT | C piuttosto=rather approssimativo=haphazard .
      also:
        - S , L2 (C2 V2-V2b) , (T V C / V (T C)) / T S , L2 (C2 V2-V2b) , V C / (T S) V C , L2 (C2 V2-V2b)
        - S T , L2 (C2 V2-V2b) , V C
    story.1:
      say: S Leo=leo | V temeva=fear-verb+IMPERFECT | L2 che=that-clause | S2 gli=DEFINITE amici=friend | S3 che=RELATIVE | V3 avevano=AUXILIARY+PAST_PERFECT ispirato=inspire | O3 i=DEFINITE suoi=his personaggi=character-story | V2 si=REFLEXIVE risentissero=resent+SUBJUNCTIVE+PAST | M2 per=for i=DEFINITE loro=their ritratti=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S il=DEFINITE romanzo=novel , | X@aside-after-phrase bisogna=must:bisognare ammetterlo=admit+it , | V descriveva=describe+IMPERFECT | M nei_dettagli=in-detail | O tutte=all le=DEFINITE loro=their stranezze=idiosyncrasy .
    story.3:
      say: M con=with sua=his grande=great-degree costernazione=consternation , | S la=DEFINITE signora_Novak=ms-novak , | X@aside-after-phrase modello=model-original della=of+DEFINITE sua=his altezzosa=haughty regina=queen , | V chiese=ask-request+AORIST | Vb di=LINKER vederlo=see+he .
    story.4:
      say: V penso=think+i | L2 che=that-clause | S2 la=DEFINITE regina=queen , | O3 che=RELATIVE | S3 tutti=everyone | V3 definiscono=call-name | C3 difficile=difficult , | V2 sia=be+SUBJUNCTIVE | C2 il=DEFINITE suo=your:suo+POLITE unico=sole personaggio=character-story sensato=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T poi=then , | M senza=without una=INDEFINITE parola=word di=of rimprovero=reproach , | R gli=he:gli+DATIVE | V consegnò=hand-verb+she+AORIST | O un=INDEFINITE elenco=list di=of quaranta=forty errori=mistake di=of ortografia=spelling .
  questions:
    - Che cosa pensava della regina la signora Novak? | Che fosse sensata. | Che fosse crudele. | Che fosse noiosa.
    - Che cosa diede a Leo? | Un elenco di errori. | Una lettera del suo avvocato. | Un libro da firmare.

near-misses:
  title: Per un soffio
  patterns:
    deciding-factor:
      name: Dire che cosa è stato decisivo
      shape:
        - se non fosse per … , S V+rebbe
        - se non fosse stato per … , S avrebbe V+to
      notes: were-it-not-with(se_non_fosse_per) unreal-result-with(avrebbe)
    on-the-verge:
      name: Dire che qualcosa sta per accadere
      shape:
        - S è sul punto di V+re
        - S è sull'orlo di …
        - S sta per V+re
      notes: on-the-verge-with(sul_punto_di) on-the-verge-with(sull'orlo_di)
  sentences:
    deciding-factor.1:
      say: L2 [ se=if ] | X2 non=not | V2 fosse=be+SUBJUNCTIVE+PAST@were-it-not-with(se_non_fosse_per) | M2 per=for la=DEFINITE sovvenzione=subsidy annuale=annual , | S il=DEFINITE teatro=theater | V avrebbe=AUXILIARY+CONDITIONAL chiuso=close+PAST | T da_tempo=long-ago:da_tempo .
      also:
        - S V T , L2 X2 V2 M2 / S , L2 X2 V2 M2 , V T / L2 X2 V2 M2 , (T S) V
        - se non fosse per la sovvenzione annuale, il teatro avrebbe da tempo chiuso.
      not: fosse > sarebbe / è / sia @were-it-not-with(se_non_fosse_per)
    deciding-factor.2:
      say: L2 [ se=if ] | X2 non=not | V2 fosse=AUXILIARY+SUBJUNCTIVE@were-it-not-with(se_non_fosse_stato_per) stato=be+PAST | M2 per=for il=DEFINITE suo=your:suo+POLITE saggio=wise consiglio=counsel , | V avrei=AUXILIARY+i+CONDITIONAL firmato=sign+PAST | O quel=that contratto=contract .
      also:
        - V O , L2 X2 V2 M2
        - se non fosse stato per il suo consiglio saggio, avrei firmato quel contratto.
        - se non fosse per il suo saggio consiglio, avrei firmato quel contratto.
        - avrei firmato quel contratto, se non fosse stato per il suo consiglio saggio.
        - avrei firmato quel contratto, se non fosse per il suo saggio consiglio.
      not: fosse > sarebbe @form-needed(SUBJUNCTIVE) / avesse @auxiliary-choice(stato,essere) / sia @past-form-for-unreal
    deciding-factor.3:
      say: L2 [ se=if ] | X2 non=not | V2 fosse=be+SUBJUNCTIVE+PAST@were-it-not-with(se_non_fosse_per) | M2 per=for la=DEFINITE sfacchinata=drudgery quotidiana=daily | V3 di=LINKER lavare=wash+INFINITIVE | O3 i=DEFINITE piatti=dishes , | S il=DEFINITE mio=my lavoro=job | V sarebbe=be+CONDITIONAL | C perfetto=perfect .
      clauses: 3=in-M2
      also:
        - S V C , L2 X2 V2 M2 V3 O3 / S , L2 X2 V2 M2 V3 O3 , V C
        - se non fosse per la quotidiana sfacchinata di lavare i piatti, il mio lavoro sarebbe perfetto.
        - il mio lavoro sarebbe perfetto, se non fosse per la quotidiana sfacchinata di lavare i piatti.
    deciding-factor.4:
      say: M senza=without@were-it-not-with(senza) la=DEFINITE notevole=remarkable agilità=agility del=of+DEFINITE nostro=our portiere=goalkeeper | V avremmo=AUXILIARY+we+CONDITIONAL perso=lose-game+PAST | O la=DEFINITE finale=final-match .
      also: V O M
    deciding-factor.5:
      say: L2 [ se=if ] | X2 non=not | V2 fosse=be+SUBJUNCTIVE+PAST@were-it-not-with(se_non_fosse_per) | M2 per=for la=DEFINITE sua=his timidezza=timidity , | S tutti=everyone | V saprebbero=know+CONDITIONAL | O della=of+DEFINITE>about sua=his attitudine=aptitude alla=to+DEFINITE musica=music .
      also: S V O , L2 X2 V2 M2 / L2 X2 V2 M2 , V S O
      not: saprebbero > sapessero / sapranno @form-needed(CONDITIONAL) / saprebbe @verb-agrees
    on-the-verge.1:
      say: S l'~=DEFINITE azienda=company | V era=be+IMPERFECT | C sull'~=on+DEFINITE orlo=verge@on-the-verge-with(sull'orlo_di) del=of+DEFINITE tracollo=collapse-noun | L2 quando=when-link | S2 una=INDEFINITE filantropa=philanthropist:la_filantropa | V2 [ ne=its:ne ] ha=AUXILIARY pagato=pay+PAST | O2 i=DEFINITE debiti=debt .
      also: L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
      not: sull'~ orlo del > nell'~ orlo del / sull'~ orlo al / sull'~ orlo dal @fixed-expression(sull'orlo_di)
    on-the-verge.2:
      say: T un_tempo=formerly | S questi=this fiumi=river | V pullulavano=teem+IMPERFECT | M di=of pesci=fish | S2 [ che=RELATIVE | V2 sono=be ] | T2 oggi=today>now | C2 sull'~=on+DEFINITE orlo=verge@on-the-verge-with(sull'orlo_di) dell'~=of+DEFINITE estinzione=extinction .
      clauses: 2=in-M
      also: ((T S) V / S V T) M S2 (V2 T2) C2
    on-the-verge.3:
      say: V ero=be+i+IMPERFECT | C sul=on+DEFINITE punto=verge:il_punto@on-the-verge-with(sul_punto_di) | V2 di=LINKER rimproverare=rebuke+INFINITIVE | O2 il=DEFINITE mio=my assistente=assistant | L3 quando=when-link | V3 ho=AUXILIARY+i notato=notice+PAST | O3 il=DEFINITE mio=my errore=mistake .
      clauses: 2=in-C
      also: L3 V3 O3 , V C V2 O2
      not: di rimproverare > a rimproverare / rimproverare @fixed-expression(sul_punto_di) / di rimproverando @verb-form-after(di,INFINITIVE)
    on-the-verge.4:
      say: T dopo=after anni=year di=of congetture=conjecture , | S gli=DEFINITE scienziati=scientist | V sono=be | C sul=on+DEFINITE punto=verge:il_punto@on-the-verge-with(sul_punto_di) | V2 di=LINKER svelare=unravel+INFINITIVE | O2 il=DEFINITE mistero=mystery .
      clauses: 2=in-C
      also: S , T , V C V2 O2 / S V C V2 O2 T
      not: sul punto > su punto / sui punti / nel punto @fixed-expression(sul_punto_di)
    on-the-verge.5:
      say: V era=be+she+IMPERFECT | C così=so-degree euforica=elated | M per=for la=DEFINITE notizia=news | L2 che=that-clause | V2 era=be+she+IMPERFECT | C2 sull'~=on+DEFINITE orlo=verge@on-the-verge-with(sull'orlo_di) delle=of+DEFINITE lacrime=tear .
      also: M V C L2 V2 C2
    story.1:
      say: S Tom=tom | V era=be+IMPERFECT | C sul=on+DEFINITE punto=verge:il_punto | V2 di=LINKER addormentarsi=fall-asleep+INFINITIVE | L3 quando=when-link | S3 il=DEFINITE suo=his cane=dog | V3 cominciò=begin+AORIST | V3b ad=LINKER abbaiare=bark | M3 istericamente=hysterically .
      clauses: 2=in-C
    story.2:
      say: X2 non=not | V2 riuscendo=manage+GERUND>unable | V2b a=LINKER calmare=calm-verb | O2 l'~=DEFINITE animale=animal , | O lo=it:lo | V seguì=follow+he+AORIST | M controvoglia=reluctantly | P al=to+DEFINITE ristorante=restaurant .
    story.3:
      say: P in=in cucina=kitchen , | S uno=INDEFINITE strofinaccio=towel:lo_strofinaccio bruciacchiato=singe sul=on+DEFINITE fornello=stove caldo=hot | V stava_per=about-to+IMPERFECT | Vb prendere_fuoco=catch-fire .
    story.4:
      say: L2 se=if | X2 non=not | V2 fosse=AUXILIARY+SUBJUNCTIVE stato=be+PAST | M2 per=for il=DEFINITE suo=his eroico=heroic cane=dog , | S Tom=tom | V avrebbe=AUXILIARY+CONDITIONAL perso=lose+PAST | O tutto=everything .
    story.5:
      say: S l'~=DEFINITE eroe=hero-brave , | L tuttavia=however , | V aveva=AUXILIARY+PAST_PERFECT ignorato=ignore | O il=DEFINITE fornello=stove | L2 e=and | V2 contemplava=gaze+IMPERFECT | M2 con_struggimento=wistfully | O2 il=DEFINITE frigorifero=refrigerator .
      clauses: 2=main
  questions:
    - Che cosa stava per prendere fuoco? | Uno strofinaccio. | Una tenda. | Un menù.
    - Che cosa interessava davvero al cane? | Il frigorifero. | Il fumo. | Un gatto lì fuori.

economy:
  title: Concisione
  patterns:
    leaving-out-repeats:
      name: Omettere ciò che si ripete
      shape:
        - S V O , S O
        - S V O , ma ha scelto di non farlo
      notes: repeat-left-out stand-in-word(farlo)
    former-and-latter:
      name: Riprendere in ordine ciò che si è detto
      shape:
        - … , il primo C e il secondo C
        - S e S V rispettivamente O e O
      notes: former-latter-with(il_primo,il_secondo) respectively-with(rispettivamente)
      forms:
        - il primo, la prima
        - il secondo, la seconda = quest'ultimo, quest'ultima
  sentences:
    leaving-out-repeats.1:
      say: S alcuni=some:alcuni+people | V trovano=find | O la=DEFINITE felicità=happiness | P nella=in+DEFINITE spontaneità=spontaneity , | S2 altri=other@repeat-left-out | P2 in=in una=INDEFINITE routine=routine pianificata=plan-verb:pianificare con_cura=carefully:con_cura .
      clauses: 2=main
      also: S V P O , S2 P2 / S V O P2 , S2 P
      not: altri in > altri fanno in @repeat-left-out / altro in @plural-form / altri di in @word-not-needed(di)
    leaving-out-repeats.2:
      say: S [ la=DEFINITE ] mia=my sorella_minore=younger-sister | V ha=have | O il=DEFINITE bernoccolo=knack delle=of+DEFINITE scienze=science , | L2 [ e=and ] | S2 io=i@repeat-left-out | O2 [ quello=that@stand-in-word(quello) ] della=of+DEFINITE cucina=cooking .
      clauses: 2=main
      not: io quello > me quello / mi quello @form-needed(SUBJECT) / io quella @word-agrees-with(quello,bernoccolo)
    leaving-out-repeats.3:
      say: S il=DEFINITE primo=first critico=critic | V ha=AUXILIARY definito=call-name+PAST | O il=DEFINITE romanzo=novel | C@complement-after-object lirico=lyrical , | S2 il=DEFINITE secondo=second@repeat-left-out | C2 sentimentale=sentimental , | L3 [ e=and ] | S3 il=DEFINITE terzo=third | C3 noioso=tedious .
      clauses: 2=main 3=main
      also: S V C O , S2 C2 , L3 S3 C3
    leaving-out-repeats.4:
      say: V abbiamo=AUXILIARY+we destinato=allot+PAST | O due=two ore=hour | R alla=to+DEFINITE presentazione=presentation | L2 e=and@repeat-left-out | O2 solo=only dieci=ten minuti=minute | R2 alle=to+DEFINITE domande=question .
      clauses: 2=main
      also: (V (O R) / R V O) L2 (O2 R2)
    leaving-out-repeats.5:
      say: V avrebbe=AUXILIARY+she+CONDITIONAL potuto=can+PAST | Vb fingersi=feign+REFLEXIVE | C malata=sick>illness | L2 per=so-that:per | V2 evitare=avoid+INFINITIVE | O2 la=DEFINITE riunione=meeting , | L3 ma=but | V3 ha=AUXILIARY+she scelto=choose+PAST | V3b di=LINKER non=not farlo=do+it@stand-in-word(farlo) .
      clauses: 3=main
      also:
        - L2 V2 O2 V Vb C , L3 V3 V3b
        - avrebbe potuto fingersi malata per evitare la riunione, ma ha scelto di no.
      not: di non farlo > di non @word-needed(farlo) / non farlo @verb-takes-preposition(scegliere,di) / di no farlo @word-for-this-sense(non,no)
    former-and-latter.1:
      say: V ho=have+i | O un=INDEFINITE gatto=cat e=and un=INDEFINITE cane=dog , | S2 il=DEFINITE primo=former-first@former-latter-with(il_primo,il_secondo) | C2 pigro=lazy , | L3 [ e=and ] | S3 il=DEFINITE secondo=latter | C3 energico=energetic .
      clauses: 2=main 3=main
      also: ho un cane e un gatto, il primo energico, e il secondo pigro.
      not: il primo > primo @word-needed(il) / la prima @word-agrees-with(il_primo,gatto) / il prima @adjective-agrees
    former-and-latter.2:
      say: S l'~=DEFINITE edificio=building principale=main e=and la=DEFINITE dépendance=annex | V hanno=have | M rispettivamente=respectively@respectively-with(rispettivamente) | O venti=twenty e=and dodici=twelve stanze=room .
      also:
        - S V O M / S M V O
        - la dépendance e l'edificio principale hanno rispettivamente dodici e venti stanze.
      not: rispettivamente > rispettivo / rispettivi @adverb-with(-mente) / rispettosamente @word-for-this-sense(rispettivamente,rispettosamente)
    former-and-latter.3:
      say: L2 se=if | V2 devo=must+i | V2b scegliere=choose | M2 tra=between l'~=DEFINITE adulazione=flattery e=and una=INDEFINITE critica=criticism sincera=candid , | V preferisco=prefer+i | O la=DEFINITE seconda=latter@former-latter-with(la_prima,la_seconda) .
      also:
        - M2 , L2 V2 V2b , V O
        - se devo scegliere tra adulazione e critica sincera, preferisco la seconda.
        - se devo scegliere tra l'adulazione e una sincera critica, preferisco la seconda.
      not: la seconda > seconda @word-needed(la) / il secondo / le seconde @word-agrees-with(la_seconda,critica)
    former-and-latter.4:
      say: S il=DEFINITE loro=their figlio=son e=and la=DEFINITE [ loro=their ] figlia=daughter | V studiano=study | M rispettivamente=respectively@respectively-with(rispettivamente) | O zoologia=zoology e=and antropologia=anthropology .
      also:
        - S V O M / S M V O
        - la loro figlia e il loro figlio studiano rispettivamente antropologia e zoologia.
    former-and-latter.5:
      say: V abbiamo=AUXILIARY+we considerato=consider+PAST | O sia=both:sia il=DEFINITE legno=wood sia=and:sia l'~=DEFINITE acciaio=steel , | L2 ma=but | S2 solo=only quest'ultimo=latter:quest'ultimo@former-latter-with(il_primo,quest'ultimo) | V2 era=be+IMPERFECT | C2 sufficientemente=sufficiently resistente=durable .
      clauses: 2=main
      also: V O , L2 V2 C2 S2
    story.1:
      say: S Tom=tom e=and Omar=omar | V parteciparono=take-part+AORIST | O alla=to+DEFINITE gara=competition>contest di=of zuppe=soup , | S2 il=DEFINITE primo=former-first | M2@manner-after-subject con_sicurezza=confidently | L3 e=and | S3 il=DEFINITE secondo=latter | M3@manner-after-subject per_sbaglio=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V portò=bring+AORIST | O una=INDEFINITE formidabile=formidable collezione=collection di=of spezie=spice rare=rare , | S2 Omar=omar | O2 un'~=INDEFINITE unica=sole cipolla=onion .
      clauses: 2=main
    story.3:
      say: M tra=among lo=DEFINITE stupore=amazement di=of tutti=everyone , | S il=DEFINITE cuoco=cook-noun e=and l'~=DEFINITE insegnante=teacher | V si=REFLEXIVE classificarono=finish-rank+AORIST | Mb rispettivamente=respectively | C secondo=second e=and primo=first .
    story.4:
      say: S Omar=omar | V scoprì=discover+AORIST | M inorridito=aghast | V2 di=LINKER aver=AUXILIARY+INFINITIVE portato=carry+PAST | R2 ai=to+DEFINITE giudici=judge-contest | O2 la=DEFINITE pentola=pot di_riserva=spare di=of Tom=tom .
      clauses: 2=O
    story.5:
      say: "S Tom=tom | V fu=be+AORIST | C magnanimo=magnanimous | V2 nel=in+DEFINITE perdere=lose-game+INFINITIVE | M2 contro=against sé_stesso=self : | S3 lui=he | V3 tenne=keep:tenere+AORIST | O3 la=DEFINITE medaglia=medal | L4 e=and | S4 Omar=omar | O4 i=DEFINITE fiori=flower ."
      clauses: 3=main 4=main
  questions:
    - Perché vinse Omar? | Servì per sbaglio la zuppa di Tom. | Usò delle spezie rare. | I giudici adoravano le cipolle.
    - Che cosa tenne Omar? | I fiori. | La medaglia. | La pentola.

the-last-word:
  title: L'ultima parola
  patterns:
    conceding-then-returning:
      name: Concedere un punto e tornare al proprio
      shape:
        - certo , S V , ma S V
        - è vero che S V , eppure S V
        - sarà anche C , ma V
      notes: concede-return-with(certo,ma) concede-return-with(sarà_anche,ma)
    all-the-more:
      name: Dare un motivo in più
      shape: S V tanto più C in quanto S V
      notes: all-the-more-with(tanto_più) reason-with(in_quanto)
  sentences:
    conceding-then-returning.1:
      say: X certo=admittedly@concede-return-with(certo,ma) , | S il=DEFINITE metodo=method | V è=be | C antiquato=outmoded , | L2 ma=but | V2 funziona=work-function+it | T2 ancora=still | M2 meglio=well:meglio+COMPARATIVE | M2b di=than:di qualsiasi=any altro=other .
      clauses: 2=main
      also: (X , S V C / S V X C / S , X , V C / S V C , X) , L2 (V2 T2) M2 M2b
      not: meglio > migliore @word-for-this-sense(meglio,migliore) / più meglio @word-not-needed(più) / più bene @form-of-word(bene,meglio)
    conceding-then-returning.2:
      say: V è=be | C vero=true@concede-return-with(è_vero_che,eppure) | L2 che=that-clause | S2 molti=many compiti=task | V2 possono=can | V2b essere=PASSIVE automatizzati=automate , | L3 eppure=but:eppure | S3 il=DEFINITE giudizio=judgment umano=human | V3 rimane=remain | C3 fondamentale=paramount .
      clauses: 2=S 3=main
      also: V C L2 S2 V2 V2b , L3 V3 C3 S3
      not: eppure > sebbene @word-for-this-sense(eppure,sebbene) / nonostante @word-for-this-sense(eppure,nonostante) / eppure di @word-not-needed(di)
    conceding-then-returning.3:
      say: V sarà=be+he+FUTURE>may+be+he@concede-return-with(sarà_anche,ma) | X [ anche=also ] | C un=INDEFINITE eremita=recluse , | L2 ma=but | X2 non=not | V2 ha=AUXILIARY+he | T2 mai=never | V2b rifiutato=refuse+PAST | V2c di=LINKER aiutare=help | O2 un=INDEFINITE vicino=neighbor .
      clauses: 2=main
      also: V X C , L2 X2 V2 V2b T2 V2c O2
    conceding-then-returning.4:
      say: V@verb-before-clause riconosco=concede+i@concede-return-with(riconosco_che,ma) | L2 che=that-clause | V2 eri=be+you+IMPERFECT | C2 stanco=tired , | L3 ma=but | S3 questo=this>that | X3 non=not | V3 giustifica=excuse-verb | O3 i=DEFINITE tuoi=your commenti=remark sprezzanti=disparaging .
      clauses: 2=O 3=main
      also: riconosco che eri stanco, ma questo non giustifica i tuoi sprezzanti commenti.
      not: ma > bensì @word-for-this-sense(ma,bensì) / sebbene @word-for-this-sense(ma,sebbene) / nonostante che @word-for-this-sense(ma,nonostante)
    conceding-then-returning.5:
      say: X naturalmente=of-course@concede-return-with(naturalmente,ma_resta_il_fatto_che) | V avevamo=have+we+IMPERFECT | O le=DEFINITE nostre=our remore=qualm , | L2 ma=but | V2@verb-before-new-subject resta=remain:restare | S2 il=DEFINITE fatto=fact | L3 che=that-clause | S3 il=DEFINITE piano=plan | V3 è=AUXILIARY riuscito=succeed+PAST .
      clauses: 2=main 3=in-S2
      also: V (X O) , L2 V2 S2 L3 S3 V3
    all-the-more.1:
      say: S il=DEFINITE suo=her successo=success | V è=be | C tanto_più=all-the-more@all-the-more-with(tanto_più) notevole=remarkable | L2 in_quanto=because:in_quanto | X2 non=not | V2 aveva=have+she+IMPERFECT | O2 nessuno=nobody | V3 da=LINKER emulare=emulate+INFINITIVE .
      clauses: 3=in-O2
      not: tanto_più > tutto_più / tutto_il_più / più_tanto @fixed-expression(tanto_più)
    all-the-more.2:
      say: S il=DEFINITE silenzio=silence | V era=be+IMPERFECT | C tanto_più=all-the-more@all-the-more-with(tanto_più) inquietante=unnerving | L2 in_quanto=because:in_quanto | S2 la=DEFINITE casa=house | V2 era=be+IMPERFECT | C2 piena=full di=of bambini=child .
      not: in_quanto > in_quanta @word-never-changes(in_quanto) / a_causa_di @word-for-this-sense(in_quanto,a_causa_di) / in_quale @reason-with(in_quanto)
    all-the-more.3:
      say: V apprezzo=value-verb+i | M ancora_di_più=all-the-more:ancora_di_più@all-the-more-with(ancora_di_più) | O la=DEFINITE sua=your:suo+POLITE visita=visit-noun | L2 perché=because | S2 [ lei=you:lei+POLITE ] | V2 è=be | C2 così=so-degree impegnata=busy .
      also: V O M L2 S2 V2 C2
    all-the-more.4:
      say: S l'~=DEFINITE errore=mistake | V è=be | C tanto_più=all-the-more@all-the-more-with(tanto_più) paradossale=ironic:paradossale | L2 in_quanto=because:in_quanto | V2 compare=appear:comparire+it | P2 in=in un=INDEFINITE libro=book sull'~=about+DEFINITE accuratezza=accuracy .
      not: tanto_più > tanti_più @word-never-changes(tanto) / tanto_molto / così_più @fixed-expression(tanto_più)
    all-the-more.5:
      say: V abbiamo=have+we | M tanto_più=all-the-more@all-the-more-with(tanto_più) | Vb bisogno=need | O di=of questa=this biblioteca=library | L2 in_quanto=because:in_quanto | P2 nelle=in+DEFINITE vicinanze=vicinity | X2 non=not | V2 ce=exist+PART ne=PARTITIVE sono=exist | S2@existing-thing-after-verb altre=other .
      also:
        - V (M Vb O / Vb O M) L2 (P2 X2-V2-S2)
        - (V Vb M / M V Vb) O L2 (P2 X2-V2-S2)
    story.1:
      say: T dieci=ten anni=year | L2 dopo=after | V2 essere=AUXILIARY+INFINITIVE arrivata=arrive+PAST | P2 in=in città=town , | S Mia=mia | V invitò=invite+AORIST | P a=to cena=dinner | O tutti=all i=DEFINITE suoi=her amici=friend .
    story.2:
      say: X certo=admittedly , | O vi=you-plural:vi | V ho=AUXILIARY+i fatto=CAUSATIVE aspettare=wait | T spesso=often , | L2 ma=but | T2 stasera=tonight | V2 sono=AUXILIARY+i stata=be+PAST | C2 la=DEFINITE prima=first | V3 ad=LINKER arrivare=arrive+INFINITIVE .
      clauses: 2=main 3=in-C2
    story.3:
      say: S la=DEFINITE vostra=your:vostro amicizia=friendship | V è=be | C tanto_più=all-the-more preziosa=precious | L2 in_quanto=because:in_quanto | V2 sono=AUXILIARY+i venuta=come+PAST | P2 qui=here | C2 da=as:da estranea=stranger:l'estranea .
    story.4:
      say: M per=for>by tacito=tacit accordo=agreement , | S nessuno=nobody | V accennò=mention+AORIST | O al=to+DEFINITE fatto=fact | L2 che=that-clause | S2 Leo=leo | R2 le=she:le>her | V2 aveva=AUXILIARY+PAST_PERFECT messo=put>set-clock | O2 l'~=DEFINITE orologio=watch-noun | M2 avanti=ahead di=of un'~=INDEFINITE ora=hour .
      clauses: 2=in-O
    story.5:
      say: X non=not | V sarà=be+you+FUTURE>may+be+you | T sempre=always | C puntuale=punctual , | Xb cara=dear Mia=mia , | L2 ma=but | V2 è=AUXILIARY>be | T2 sempre=always | V2b valsa_la_pena=worth:valere_la_pena | V3 di=LINKER aspettarla=wait+INFINITIVE+you>wait-noun+you .
      clauses: 2=main 3=S2
  questions:
    - Che cosa festeggiava Mia? | I suoi dieci anni in città. | Il suo compleanno. | Il suo nuovo studio.
    - Perché arrivò per prima? | Leo le aveva cambiato l'ora dell'orologio. | Aveva preso un taxi. | Gli altri si erano persi.
