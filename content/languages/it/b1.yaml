people-and-things:
  title: Persone e cose
  patterns:
    one-who-does:
      name: Descrivere qualcuno o qualcosa dicendo che cosa fa
      shape:
        - S V O che V …
        - S che V … V …
      notes: relative-with(che) relative-after-noun word-never-changes(che)
      forms:
        - un meccanico → un meccanico che ripara
        - il traghetto → il traghetto che va
    thing-acted-on:
      name: Descrivere qualcosa con l'azione che subisce
      shape:
        - S che V S V C
        - V O che V
      notes: relative-with(che) word-needed(che) relative-after-noun
      forms: hai comprato i souvenir → i souvenir che hai comprato
  sentences:
    one-who-does.1:
      say: V conosco=know-person+i | O un=INDEFINITE meccanico=mechanic | S2 che=RELATIVE@relative-with(che) | V2 ripara=repair | O2 vecchie=old moto=motorcycle .
      clauses: 2=in-O
      also: conosco un meccanico che ripara moto vecchie.
      not: che ripara > chi ripara @word-for-this-sense(che,chi) / cui ripara @word-for-this-sense(che,cui) / che riparano @verb-agrees
    one-who-does.2:
      say: S la=DEFINITE donna=woman | S2 che=RELATIVE@relative-with(che) | V2 abita=live:abitare | P2 di_sopra=upstairs | V è=be | C architetta=architect:l'architetta .
      clauses: 2=in-S
      also:
        - la donna di sopra è architetta.
        - V C , S S2 V2 P2
      not: che abita > chi abita @word-for-this-sense(che,chi) / abita @word-needed(che) / che lei abita @word-not-needed(lei)
    one-who-does.3:
      say: V@verb-before-object è=be | S questo=this | C il=DEFINITE traghetto=ferry | S2 che=RELATIVE@relative-with(che) | V2 va=go | P2 all'~=to+DEFINITE isola=island ?
      clauses: 2=in-C
      also:
        - S V C S2 V2 P2 / C S2 V2 P2 V S / V C S2 V2 P2 , S
        - V C S2 V2 P2 ~S
      not: che > chi @word-for-this-sense(che,chi) / quale @word-for-this-sense(che,quale) / cosa @relative-with(che)
    one-who-does.4:
      say: V abbiamo=have+we bisogno=need | O di=of volontari=volunteer | S2 che=RELATIVE@relative-with(che) | V2 parlino=speak+SUBJUNCTIVE@subjunctive-for-unreal | M2 correntemente=fluently | O2 due=two lingue=language .
      clauses: 2=in-O
      also: V O S2 V2 O2 M2
      not: che parlino > chi parlino @word-for-this-sense(che,chi) / che parli / che parlare @verb-agrees
    one-who-does.5:
      say: S i=DEFINITE miei=my vicini=neighbor | V hanno=have | O un=INDEFINITE cucciolo=puppy | S2 che=RELATIVE@relative-with(che) | V2 abbaia=bark | T2 tutta=all la=DEFINITE notte=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
    thing-acted-on.1:
      say: S la=DEFINITE crostata=pie | O2 che=RELATIVE@relative-with(che) | V2@verb-before-new-subject ha=AUXILIARY fatto=make>bake | S2@new-subject-last Tom=tom | V è=be | C squisita=delicious .
      clauses: 2=in-S
      also: S O2 S2 V2 V C / V C S O2 (V2 S2)
      not: che ha > ha @word-needed(che) / cui ha @word-for-this-sense(che,cui) / quale ha @word-for-this-sense(che,quale)
    thing-acted-on.2:
      say: X non=not | V riesco=manage+i>can+i | Vb ad=LINKER@verb-takes-preposition(riuscire,a) aprire=open | O il=DEFINITE documento=document | O2 che=RELATIVE@relative-with(che) | V2 ha=AUXILIARY+you+POLITE mandato=send+PAST .
      clauses: 2=in-O
      not: che ha > ha @word-needed(che) / che lo ha @word-not-needed(lo) / chi ha @word-for-this-sense(che,chi)
    thing-acted-on.3:
      say: S Sara=sara | V indossa=wear | O la=DEFINITE collana=necklace | O2 che=RELATIVE@relative-with(che) | R2 le=she:le+DATIVE | V2@verb-before-new-subject ha=AUXILIARY regalato=give:regalare+PAST | S2@new-subject-last Omar=omar .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2
      not: che le > le @word-needed(che) / le che @relative-word-first / cui le @word-for-this-sense(che,cui)
    thing-acted-on.4:
      say: S il=DEFINITE contabile=accountant | O2 che=RELATIVE@relative-with(che) | V2 abbiamo=AUXILIARY+we assunto=hire+PAST | V è=be | C molto=very affidabile=reliable .
      clauses: 2=in-S
      also: V C S O2 V2
      not: che abbiamo > chi abbiamo @word-for-this-sense(che,chi) / che lo abbiamo @word-not-needed(lo) / abbiamo @word-needed(che)
    thing-acted-on.5:
      say: P dove=where | V sono=be | S i=DEFINITE souvenir=souvenir | O2 che=RELATIVE@relative-with(che) | V2 hai=AUXILIARY+you comprato=buy+PAST ?
      clauses: 2=in-S
      also: S O2 V2 P V
    story.1:
      say: S Mia=mia | X non=not | V trova=find | O i=DEFINITE guanti=glove | O2 che=RELATIVE | V2 ha=AUXILIARY+she fatto_a_maglia=knit+PAST | T2 l'~=DEFINITE inverno=winter scorso=last-previous .
      clauses: 2=in-O
    story.2:
      say: V chiede=ask+she | R al=to+DEFINITE signor_Silva=mr-silva , | X@aside-after-phrase il=DEFINITE vicino=neighbor | S2 che=RELATIVE | V2 nota=notice | O2 tutto=everything .
      clauses: 2=in-X
    story.3:
      say: V conosco=know-person+i | O una=INDEFINITE ladra=thief:la_ladra | S2 che=RELATIVE | V2 ruba=steal | O2 cose=thing morbide=soft e=and calde=warm .
      clauses: 2=in-O
    story.4:
      say: P nel=in+DEFINITE suo=his seminterrato=basement | S tre=three minuscoli=tiny gattini=kitten | V dormono=sleep | Pb sui=on+DEFINITE guanti=glove .
    story.5:
      say: S Mia=mia | V perdona=forgive | O la=DEFINITE loro=their mamma=mother:la_mamma | L2 e=and | R2 le=she:le+DATIVE | V2 porta=bring | O2 anche=also una=INDEFINITE sciarpa=scarf .
      clauses: 2=main
  questions:
    - Dove sono i guanti? | In un seminterrato. | In un giardino. | Sotto un letto.
    - Che cosa porta Mia alla mamma dei gattini? | Una sciarpa. | Del latte. | Un cuscino.

arrangements:
  title: Mettersi d'accordo
  patterns:
    real-condition:
      name: Dire che cosa succede a una certa condizione
      shape:
        - se S V , S V
        - S V se S V
      notes: condition-with(se) present-for-future
      forms: piove → se piove, annulleremo
    exception-or-requirement:
      name: Indicare l'unica eccezione o l'unico requisito
      shape:
        - S V , a meno che S non V
        - S V , purché S V
      notes: unless-with(a_meno_che) empty-negative(a_meno_che) verb-form-after(purché,SUBJUNCTIVE)
      forms:
        - è → purché sia
        - c'è → a meno che non ci sia
  sentences:
    real-condition.1:
      say: L2 se=if@condition-with(se) | T2 domani=tomorrow | V2 piove=rain-verb@present-for-future , | V annulleremo=cancel+we+FUTURE | O il=DEFINITE picnic=picnic .
      also:
        - (L2 V2 T2 / T2 , L2 V2) , V O / V O L2 (T2 V2) / (T2 V-O) L2 V2
        - L2 V2 , (T2 V-O)
      not: piove > pioverebbe / piova / piovere @verb-form-after(se,INDICATIVE)
    real-condition.2:
      say: L2 se=if@condition-with(se) | V2 si=REFLEXIVE iscrive=register+you+POLITE | T2 oggi=today , | V otterrà=get+you+FUTURE | O uno=INDEFINITE sconto=discount .
      also: V O L2 (V2 T2) / (L2 T2) V2 , V O
      not: iscrive > iscriverebbe / iscriva / iscrivere @verb-form-after(se,INDICATIVE)
    real-condition.3:
      say: O [ mi=i:mi ] | V chiami=call+IMPERATIVE+POLITE | T subito=immediately | L2 se=if@condition-with(se) | S2 il=DEFINITE dolore=pain | V2 aumenta=rise>become+bad+COMPARATIVE .
      also: L2 (S2 V2) , O V T / O V T L2 V2 S2
      not: aumenta > aumenterebbe / aumentare @verb-form-after(se,INDICATIVE) / aumentano @verb-agrees
    real-condition.4:
      say: L2 se=if@condition-with(se) | V2 ottiene=get+he | O2 il=DEFINITE visto=visa , | S Leo=leo | V volerà=fly+FUTURE | P in=in>to India=india .
      also: L2 S V2 O2 , V P / S V P L2 V2 O2 / S , L2 V2 O2 , V P
      not: ottiene > otterrebbe / ottenga / ottenere @verb-form-after(se,INDICATIVE)
    real-condition.5:
      say: V posso=can+i | Vb ottenere=get | O un=INDEFINITE rimborso=refund | L2 se=if@condition-with(se) | S2 i=DEFINITE sandali=sandal | X2 non=not | V2 vanno_bene=fit ?
      also: L2 S2 X2 V2 , V Vb O / V Vb O L2 X2 V2 S2
    exception-or-requirement.1:
      say: X non=not | O ti=you:ti | V chiamerò=call+i+FUTURE , | L2 a_meno_che=unless@unless-with(a_meno_che) | V2 [ non=PARTICLE@empty-negative(a_meno_che) ] sia=be+SUBJUNCTIVE | C2 urgente=urgent .
      also: L2 V2 C2 , X O V
      not: sia > è / sarà / essere @verb-form-after(a_meno_che,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: V puoi=may-allowed+you | Vb prendere_in_prestito=borrow | O il=DEFINITE mio=my furgone=van , | L2 purché=as-long-as@provided-with(purché) | S2 [ tu=you ] | V2 guidi=drive+SUBJUNCTIVE | M2 con_prudenza=carefully:con_prudenza .
      also: L2 S2 V2 M2 , V Vb O / S2 V Vb O , L2 V2 M2
      not: guidi > guiderai / guidare / guideresti @verb-form-after(purché,SUBJUNCTIVE)
    exception-or-requirement.3:
      say: X non=not | V troveremo=find+we>get+we+FUTURE | O un=INDEFINITE tavolo=table , | L2 a_meno_di=unless:a_meno_di@unless-with(a_meno_di) | V2 [ non=PARTICLE@empty-negative(a_meno_di) ] avere=have+INFINITIVE@shared-subject | O2 una=INDEFINITE prenotazione=reservation .
      also: L2 V2 O2 , X V O
      not: avere > abbiamo / avremo / avendo @verb-form-after(a_meno_di,INFINITIVE)
    exception-or-requirement.4:
      say: S qualsiasi=any ostello=hostel | V va=go>be bene=well>fine-acceptable , | L2 purché=as-long-as@provided-with(purché) | V2 [ sia=be+SUBJUNCTIVE ] | C2 pulito=clean .
      also: V S , L2 V2 C2 / L2 V2 C2 , (S V) / S , L2 V2 C2 , V
      not: sia > è / sarà / essere @verb-form-after(purché,SUBJUNCTIVE)
    exception-or-requirement.5:
      say: S l'~=DEFINITE orchestra=orchestra | V suonerà=play-music+FUTURE | P all'aperto=outdoors , | L2 a_meno_che=unless@unless-with(a_meno_che) | V2 [ non=PARTICLE@empty-negative(a_meno_che) ] ci=exist+PART sia=exist+SUBJUNCTIVE | S2@existing-thing-after-verb un=INDEFINITE temporale=storm .
      also: L2 V2 S2 , S V P / S , L2 V2 S2 , V P
    story.1:
      say: L2 se=if | T2 sabato=saturday | V2 fai_da_babysitter=babysit+you , | R ti=you:ti | V preparo=prepare+i>cook+i | O la=DEFINITE cena=dinner .
    story.2:
      say: S Nina=nina | V esita=hesitate , | L2 perché=because | V2 ricorda=remember+she | T2 ancora=still | O2 la=DEFINITE sua=his orribile=horrible zuppa=soup di=of cavolo=cabbage .
    story.3:
      say: S io=i e=and Sara=sara | V ci=REFLEXIVE perderemo=miss-event+FUTURE | O il=DEFINITE concerto=concert jazz=jazz , | L2 a_meno_che=unless | S2 tu=you | V2 non=PARTICLE@empty-negative(a_meno_che) ci=we:ci aiuti=help+SUBJUNCTIVE .
    story.4:
      say: V verrò=come+i+FUTURE , | L2 purché=as-long-as | S2 tu=you | V2 prometta=promise+SUBJUNCTIVE | V2b di=LINKER non=not cucinare=cook !
    story.5:
      say: T sabato=saturday | S Omar=omar | V ordina=order | O la=DEFINITE pizza=pizza , | L2 e=and | S2 sua=his figlia=daughter | V2 ringrazia=thank | M2 calorosamente=warmly | O2 Nina=nina .
      clauses: 2=main
  questions:
    - Dove vogliono andare Omar e Sara? | A un concerto. | A un matrimonio. | Al ristorante.
    - Che cosa deve promettere Omar? | Di non cucinare. | Di non fare tardi. | Di non cantare.

what-happened:
  title: Che cosa è successo
  patterns:
    background-and-event:
      name: Dire che cosa era in corso quando è successo qualcosa
      shape:
        - stavo V+ndo quando ha V+to S
        - mentre S V+va , S ha V+to
      notes: background-and-event(stavo_stirando,ha_suonato) imperfective-for-ongoing
      forms:
        - sto stirando → stavo stirando
        - gioca → giocava
        - dormono → dormivano
    before-after-doing:
      name: Mettere un'azione prima o dopo un'altra
      shape:
        - S V prima di V+re
        - dopo aver V+to , S V
        - dopo che S V , V
      notes: before-with(prima_di) after-with(dopo) shared-subject
      forms:
        - toccare → prima di toccare
        - disfare → dopo aver disfatto
  sentences:
    background-and-event.1:
      say: V stavo=PROGRESSIVE+i+IMPERFECT@background-and-event(stavo_stirando,ha_suonato) stirando=iron-verb | O una=INDEFINITE camicia=shirt | L2 quando=when-link | V2@verb-before-new-subject ha=AUXILIARY suonato=ring-verb+PAST | S2@new-subject-last il=DEFINITE telefono=phone .
      also: V O L2 S2 V2 / L2 (S2 V2) , V O
      not: stavo > sto @tense-matches-time / ero / avevo @progressive-with(stare)
    background-and-event.2:
      say: S Nina=nina | V si=REFLEXIVE è=AUXILIARY fatta_male=hurt-injure+PAST | P al=at+DEFINITE polso=wrist | L2 mentre=while | V2 giocava=play+she+IMPERFECT@imperfective-for-ongoing | O2 a=at tennis=tennis .
      also: L2 V2 O2 , S V P / L2 S V2 O2 , V P / S , L2 V2 O2 , V P
      not: mentre giocava > mentre gioca @tense-matches-time / mentre giocare @form-needed(IMPERFECT) / durante giocava @word-for-this-sense(mentre,durante)
    background-and-event.3:
      say: V stavamo=PROGRESSIVE+we+IMPERFECT@background-and-event(stavamo_attraversando,si_è_fermato) attraversando=cross | O il=DEFINITE ponte=bridge | L2 quando=when-link | S2 il=DEFINITE motore=engine | V2 si=REFLEXIVE è=AUXILIARY fermato=stop+PAST .
      also: V O L2 V2 S2 / L2 (S2 V2) , V O
      not: stavamo attraversando > stiamo attraversando @tense-matches-time / eravamo attraversando @progressive-with(stare) / stavamo attraversato @verb-form-after(stare,GERUND)
    background-and-event.4:
      say: L2 mentre=while | S2 tutti=everyone | V2 dormivano=sleep+IMPERFECT@background-and-event(dormivano,è_entrato) , | S un=INDEFINITE ladro=burglar | V è=AUXILIARY entrato=enter+PAST | P in=in casa=house .
      also:
        - L2 (S2 V2) , (S V P / V (S P) / P V S) / (S V P / V (S P)) L2 (S2 V2)
        - S , L2 (S2 V2) , V P
      not: dormivano > dormono / dormiranno @tense-matches-time / dormiva @verb-agrees
    background-and-event.5:
      say: O che_cosa=what | V stava=PROGRESSIVE+you+IMPERFECT@background-and-event(stava_facendo,ha_sentito) facendo=do | L2 quando=when-link | V2 ha=AUXILIARY+you sentito=hear+PAST | O2 l'~=DEFINITE esplosione=explosion ?
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V lavati=wash+IMPERATIVE+REFLEXIVE | O le=DEFINITE mani=hand | L2 prima=before@before-with(prima_di) di=LINKER | V2 toccare=touch+INFINITIVE@shared-subject | O2 la=DEFINITE ferita=wound .
      also: L2 V2 O2 , V O
      not: di toccare > toccare @word-needed(di) / di tocchi / di toccando @verb-form-after(prima_di,INFINITIVE)
    before-after-doing.2:
      say: L2 dopo=after@after-with(dopo) | V2 aver=AUXILIARY+INFINITIVE disfatto=unpack+PAST | O2 la=DEFINITE valigia=suitcase , | S Mia=mia | V ha=AUXILIARY fatto=make>take | O un=INDEFINITE [ breve=short ] pisolino=nap .
      also:
        - S V O L2 V2 O2 / S , L2 V2 O2 , V O
        - dopo aver disfatto la valigia, Mia ha fatto un pisolino breve.
        - Mia ha fatto un pisolino breve dopo aver disfatto la valigia.
        - Mia, dopo aver disfatto la valigia, ha fatto un pisolino breve.
      not: aver disfatto > disfare @word-needed(aver) / essere disfatto @auxiliary-choice(disfare,avere) / aver disfare @verb-form-after(aver,PARTICIPLE)
    before-after-doing.3:
      say: V controllo=check+i | T sempre=always | O le=DEFINITE previsioni=forecast | L2 prima=before@before-with(prima_di) di=LINKER | V2 andare=go+INFINITIVE | V2b a=LINKER pescare=fish-verb .
      also:
        - L2 V2 V2b , V T O
        - V T , L2 V2 V2b , O / V O T L2 V2 V2b
      not: di andare > andare @word-needed(di) / di vado / di andando @verb-form-after(prima_di,INFINITIVE)
    before-after-doing.4:
      say: L2 dopo=after@after-with(dopo_che) che=LINKER | S2 il=DEFINITE burro=butter | V2 [ si=REFLEXIVE ] è=AUXILIARY sciolto=melt+PAST , | V aggiungi=add+IMPERATIVE | O gli=DEFINITE altri=other ingredienti=ingredient .
      also:
        - L2 V2 S2 , V O / V O L2 (S2 V2)
        - sciolto il burro, aggiungi gli altri ingredienti.
    before-after-doing.5:
      say: V hanno=AUXILIARY+they discusso=discuss+PAST | O l'~=DEFINITE accordo=agreement | L2 prima=before@before-with(prima_di) di=LINKER | V2 firmarlo=sign+INFINITIVE+it@pronoun-in-word .
      also: L2 V2 , V O
      not: prima di > prima @word-needed(di) / prima che @fixed-pair(prima,di) / davanti di @word-for-this-sense(prima,davanti)
    story.1:
      say: S Leo=leo | V stava=PROGRESSIVE+IMPERFECT aspettando=wait | P all'~=at+DEFINITE aeroporto=airport | M con=with Mia=mia | L2 quando=when-link | V2 si=REFLEXIVE è=AUXILIARY+he accorto=notice:accorgersi+PAST | O2 di=of un=INDEFINITE problema=problem .
    story.2:
      say: L2 prima=before di=LINKER | V2 uscire=exit>leave | P2 di=of>from casa=home | V ho=AUXILIARY+i messo=put+PAST | O il=DEFINITE passaporto=passport | P in=in un=INDEFINITE posto=place sicuro=safe , | L3 ma=but | P3 dove=where ?
      clauses: 3=main
    story.3:
      say: L2 dopo=after | V2 aver=AUXILIARY+INFINITIVE frugato=search-through+PAST | P2 in=in tutti=all i=DEFINITE suoi=his bagagli=luggage , | S Mia=mia | V ha=AUXILIARY sospirato=sigh+PAST | L3 e=and | V3 si=REFLEXIVE è=AUXILIARY seduta=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V stava=PROGRESSIVE+IMPERFECT chiamando=call | O un=INDEFINITE taxi=taxi | L2 quando=when-link | M2 all'improvviso=suddenly | S2 lei=she | V2 ha=AUXILIARY ridacchiato=giggle+PAST .
    story.5:
      say: O che_cosa=what | V tieni=hold+you | P nell'~=in+DEFINITE altra=other mano=hand ?
  questions:
    - Dov'era il passaporto? | In mano a Leo. | Nei bagagli di Leo. | A casa di Leo.
    - Che cosa stava facendo Leo quando Mia ha ridacchiato? | Stava chiamando un taxi. | Stava comprando un biglietto. | Stava aprendo una valigia.

goals:
  title: Obiettivi
  patterns:
    own-purpose:
      name: Dire a che scopo si fa qualcosa
      shape: S V per V+re O
      notes: purpose-with(per) verb-form-after(per,INFINITIVE) shared-subject
      forms: apre → per aprire
    purpose-for-others:
      name: Fare qualcosa per qualcun altro
      shape:
        - S V in modo che S V
        - S V perché S V
      notes: purpose-for-other-with(in_modo_che) verb-form-after(in_modo_che,SUBJUNCTIVE)
      forms:
        - posso → in modo che io possa
        - poteva → perché potesse
  sentences:
    own-purpose.1:
      say: S Tom=tom | V sta=PROGRESSIVE risparmiando=save-money | L2 per=so-that:per@purpose-with(per) | V2 aprire=open+INFINITIVE | O2 un=INDEFINITE ristorante=restaurant .
      also: L2 V2 O2 , S V / S , L2 V2 O2 , V
      not: per aprire > aprire @word-needed(per) / per apre / per aprendo @verb-form-after(per,INFINITIVE)
    own-purpose.2:
      say: V faccio=do+i | O yoga=yoga | L2 per=so-that:per@purpose-with(per) | V2 ridurre=reduce+INFINITIVE | O2 lo=DEFINITE stress=stress .
      also: L2 V2 O2 , V O
      not: per ridurre > di ridurre / perché ridurre @purpose-with(per) / per riduco @verb-form-after(per,INFINITIVE)
    own-purpose.3:
      say: S Nina=nina | V studia=study | M sodo=hard-adv | L2 per=so-that:per@purpose-with(per) | V2 ottenere=get+INFINITIVE | O2 una=INDEFINITE borsa_di_studio=scholarship .
      also: L2 V2 O2 , S V M / S , L2 V2 O2 , V M
      not: per ottenere > affinché ottenere @word-for-this-sense(per,affinché) / per ottiene @verb-form-after(per,INFINITIVE) / per di ottenere @word-not-needed(di)
    own-purpose.4:
      say: V siamo=AUXILIARY+we saliti=climb+PAST | P sulla=on+DEFINITE collina=hill | L2 per=so-that:per@purpose-with(per) | V2 guardare=watch+INFINITIVE | O2 l'~=DEFINITE alba=sunrise .
      also: L2 V2 O2 , V P
    own-purpose.5:
      say: V prema=press+IMPERATIVE+POLITE | O il=DEFINITE pulsante=button verde=green | L2 per=so-that:per@purpose-with(per) | V2 confermare=confirm+INFINITIVE | O2 il=DEFINITE pagamento=payment .
      also: L2 V2 O2 , V O
      not: per confermare > di confermare @purpose-with(per) / per confermi / per confermando @verb-form-after(per,INFINITIVE)
    purpose-for-others.1:
      say: V parli=speak+IMPERATIVE+POLITE | M lentamente=slowly , | L2 in_modo_che=so-that:in_modo_che@purpose-for-other-with(in_modo_che) | S2 [ io=i ] | V2 possa=can+SUBJUNCTIVE | V2b tradurre=translate | O2 tutto=everything .
      not: possa > posso / potere / potendo @verb-form-after(in_modo_che,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S Omar=omar | V ha=AUXILIARY chiuso=close+PAST | O le=DEFINITE tende=curtain | L2 perché=so-that:perché@purpose-for-other-with(perché) | S2 Sara=sara | V2 potesse=can+SUBJUNCTIVE+PAST@subjunctive-for-unreal | V2b dormire=sleep .
      also:
        - L2 S2 V2 V2b , S V O
        - S , L2 S2 V2 V2b , V O
      not: perché Sara potesse > per Sara potesse @purpose-for-other-with(perché) / perché Sara potere @form-needed(SUBJUNCTIVE) / perché Sara potessi @verb-agrees
    purpose-for-others.3:
      say: S [ io=i ] | V tengo=hold+i@present-for-future | O la=DEFINITE scala=ladder , | L2 in_modo_che=so-that:in_modo_che@purpose-for-other-with(in_modo_che) | S2 [ lei=you:lei+POLITE ] | X2 non=not | V2 cada=fall+SUBJUNCTIVE .
      also: V (S O) , L2 S2 X2 V2
      not: cada > cade / cadere / caduto @verb-form-after(in_modo_che,SUBJUNCTIVE)
    purpose-for-others.4:
      say: V stiamo=PROGRESSIVE+we sussurrando=whisper | L2 perché=so-that:perché@purpose-for-other-with(perché) | S2 i=DEFINITE bambini=child | X2 non=not | O2 [ ci=we:ci ] | V2 sentano=hear+SUBJUNCTIVE@subjunctive-for-unreal .
      also: V L2 X2 O2 V2 S2 / L2 S2 X2 O2 V2 , V
    purpose-for-others.5:
      say: V ha=AUXILIARY+she disegnato=draw+PAST | O uno=INDEFINITE schema=diagram | L2 affinché=so-that@purpose-for-other-with(affinché) | S2 tutti=everyone | V2 potessero=can+SUBJUNCTIVE+PAST | V2b capire=understand .
      also: V O L2 V2 (S2 V2b) / L2 S2 V2 V2b , V O
      not: potessero > potevano / potrebbero @verb-form-after(affinché,SUBJUNCTIVE) / potesse @verb-agrees
    story.1:
      say: S Tom=tom | V vende=sell | O il=DEFINITE furgone=van | L2 per=so-that:per | V2 comprare=buy+INFINITIVE | O2 l'~=DEFINITE attrezzatura=equipment del=of+DEFINITE suo=his nuovo=new ristorante=restaurant .
    story.2:
      say: T la=DEFINITE prima=first sera=evening | P nel=in+DEFINITE quartiere=neighborhood | X non=not | V c'è=exist | S@existing-thing-after-verb corrente=electricity:la_corrente .
    story.3:
      say: S il=DEFINITE signor_Silva=mr-silva | V porta=bring | O delle=INDEFINITE+PLURAL candele=candle | L2 perché=so-that:perché | S2 Tom=tom | V2 possa=can+SUBJUNCTIVE | V2b cucinare=cook .
    story.4:
      say: S l'~=DEFINITE unica=only-adj finestra=window illuminata=bright:illuminato della=of+DEFINITE strada=street | V attira=attract | T presto=soon | O una=INDEFINITE folla=crowd di=of curiosi=curious .
    story.5:
      say: T la=DEFINITE sera=evening dopo=after>next | S Tom=tom stesso=self:stesso | V spegne=turn-off | O le=DEFINITE luci=light-lamp .
  questions:
    - Che cosa vende Tom? | Il furgone. | I fornelli. | L'appartamento.
    - Che cosa attira la gente al ristorante? | La luce alla finestra. | Il profumo del cibo. | I prezzi bassi.

passing-it-on:
  title: Passaparola
  patterns:
    reporting-statements:
      name: Riferire le parole di qualcuno
      shape:
        - S ha detto che S V
        - S ha detto di V+re
      notes: that-clause-with(che) reported-tense-shifts verb-linker(di)
      forms:
        - è piccante → ha detto che era piccante
        - sono esausta → ha detto di essere esausta
        - sarà → ha detto che sarebbe stato
    question-inside:
      name: Inserire una domanda in una frase
      shape:
        - S V se S V
        - S V quanto V S
      notes: indirect-question-with(se) content-after-verb
      forms:
        - è arrivato? → se è arrivato
        - quanto costa? → non ricordo quanto costa
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V ha=AUXILIARY detto=say+PAST | L2 che=that-clause@that-clause-with(che) | V2 era=be+she+IMPERFECT@reported-tense-shifts | C2 esausta=exhausted .
      clauses: 2=O
      not: che era > era @word-needed(che) / di era @that-clause-with(che) / che erano @verb-agrees
    reporting-statements.2:
      say: S il=DEFINITE padrone_di_casa=landlord | R mi=i:mi | V ha=AUXILIARY detto=tell+PAST | L2 che=that-clause@that-clause-with(che) | S2 l'~=DEFINITE affitto=rent-noun | V2 comprendeva=include+IMPERFECT@reported-tense-shifts | O2 l'~=DEFINITE elettricità=electricity .
      clauses: 2=O
      not: detto che > detto @word-needed(che) / detto di @that-clause-with(che) / parlato che @word-for-this-sense(dire,parlare)
    reporting-statements.3:
      say: S Nina=nina | V dice=say | L2 di=LINKER>that-clause@verb-linker(di) | V2 essere=be+INFINITIVE@shared-subject | C2 allergica=allergic | M2 alle=to+DEFINITE arachidi=peanut .
      clauses: 2=O
      not: di essere > essere / a essere @verb-linker(di) / di è @verb-form-after(di,INFINITIVE)
    reporting-statements.4:
      say: R mi=i:mi | V avevi=AUXILIARY+you+PAST_PERFECT detto=tell+PAST | L2 che=that-clause@that-clause-with(che) | S2 la=DEFINITE salsa=sauce | X2 non=not | V2 era=be+IMPERFECT@reported-tense-shifts | C2 piccante=spicy !
      clauses: 2=O
      also: R V L2 X2 V2 C2 S2
    reporting-statements.5:
      say: S la=DEFINITE compagnia_aerea=airline | V ha=AUXILIARY annunciato=announce+PAST | L2 che=that-clause | S2 il=DEFINITE volo=flight | V2 sarebbe=AUXILIARY+CONDITIONAL@reported-tense-shifts stato=be | C2 in_ritardo=late .
      clauses: 2=O
      not: sarebbe stato > avrebbe stato @auxiliary-choice(stato,essere) / sarebbe essere @verb-form-after(sarebbe,PARTICIPLE) / sarebbe stata @verb-agrees-gender
    question-inside.1:
      say: V@verb-before-clause sa=know+you+POLITE | P2 dov'~=where@indirect-question-with(dove) | V2 è=be | S2 la=DEFINITE farmacia=pharmacy più=more>most vicina=near-adj ?
      clauses: 2=O
      also:
        - S2 , V P2 V2
        - sa dov'è la più vicina farmacia?
      not: sa > conosce @word-for-this-sense(sapere,conoscere) / sa che @word-not-needed(che) / sai @form-matches-listener
    question-inside.2:
      say: S Mia=mia | V ha=AUXILIARY chiesto=ask+PAST | L2 se=whether@indirect-question-with(se) | S2 la=DEFINITE consegna=delivery | V2 era=be+IMPERFECT | C2 gratuita=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 C2 S2
      not: se > che se @word-not-needed(che) / si / che @indirect-question-with(se)
    question-inside.3:
      say: X non=not | V ricordo=remember+i | M2 quanto=how-much@indirect-question-with(quanto) | V2 costa=cost | S2 l'~=DEFINITE assicurazione=insurance .
      clauses: 2=O
      also: X V S2 M2 V2
      not: quanto > quanta @word-never-changes(quanto) / che quanto @word-not-needed(che) / quanto molto @word-not-needed(molto)
    question-inside.4:
      say: S la=DEFINITE professoressa=professor:la_professoressa | V ha=AUXILIARY spiegato=explain+PAST | M2 perché=why@indirect-question-with(perché) | S2 l'~=DEFINITE esperimento=experiment | V2 è=AUXILIARY fallito=fail+PAST .
      clauses: 2=O
      also: S V M2 V2 S2
    question-inside.5:
      say: V potrebbe=can+you+CONDITIONAL | Vb controllare=check | L2 se=whether@indirect-question-with(se) | S2 il=DEFINITE [ mio=my ] pacco=package | V2 è=AUXILIARY arrivato=arrive+PAST ?
      clauses: 2=O
      also: V Vb L2 V2 S2
      not: controllare se > controllare / controllare si @indirect-question-with(se) / controllare di se @word-not-needed(di)
    story.1:
      say: S Leo=leo | V dice=tell | R a=to Tom=tom | L2 che=that-clause | T2 stasera=tonight | V2@verb-before-new-subject verrà=come+FUTURE | S2@new-subject-last un=INDEFINITE famoso=famous critico=critic gastronomico=food:gastronomico .
      clauses: 2=O
    story.2:
      say: S Tom=tom | X non=not | V sa=know | C2 chi=who | V2 sia=be+SUBJUNCTIVE | S2 il=DEFINITE critico=critic , | L3 quindi=so | S3 ogni=every ospite=guest | V3 riceve=receive>get | O3 un=INDEFINITE dolce=dessert gratis=free-of-charge:gratis .
      clauses: 2=O 3=main
    story.3:
      say: T a=at mezzanotte=midnight | S Leo=leo | V chiama=call | L2 e=and | V2 chiede=ask | L3 se=whether | S3 la=DEFINITE serata=evening:la_serata | V3 è=AUXILIARY andata=go+PAST | M3 bene=well .
      clauses: 2=main 3=O2
    story.4:
      say: V@verb-before-object erano=be+IMPERFECT | S tutti=everyone | C entusiasti=delighted , | L2 ma=but | S2 quale=which degli=of+DEFINITE ospiti=guest | V2 era=be+IMPERFECT | C2 il=DEFINITE critico=critic ?
      clauses: 2=main
    story.5:
      say: "X scusa=sorry , | V ho=AUXILIARY+i confuso=confuse-mix-up+PAST | O le=DEFINITE date=date : | S2 il=DEFINITE critico=critic | V2 viene=come | T2 domani=tomorrow ."
      clauses: 2=main
  questions:
    - Che cosa offre Tom a ogni ospite? | Un dolce. | Un caffè. | Uno sconto.
    - Perché Leo si scusa? | Ha sbagliato giorno. | Ha dimenticato di pagare. | Ha svegliato Tom.

at-work:
  title: Al lavoro
  patterns:
    asking-someone-to:
      name: Chiedere o dire a qualcuno di fare qualcosa
      shape:
        - S V a R di V+re
        - S vuole che S V
      notes: ask-someone-with(di) receiver-marker(a) verb-form-after(volere_che,SUBJUNCTIVE)
      forms:
        - prepara! → le chiede di preparare
        - partecipo → vuole che io partecipi
    how-long-since:
      name: Dire da quanto tempo e da quando
      shape:
        - S V da T
        - S V da quando S V
      notes: since-with(da) present-for-continuing
      forms:
        - sei anni → da sei anni
        - martedì → da martedì
  sentences:
    asking-someone-to.1:
      say: S la=DEFINITE signora_Novak=ms-novak | V ha=AUXILIARY chiesto=ask-request+PAST | R a=to Mia=mia | V2 di=LINKER@ask-someone-with(di) preparare=prepare+INFINITIVE | O2 una=INDEFINITE presentazione=presentation .
      clauses: 2=O
      also: R S V V2 O2
      not: a Mia di preparare > Mia di preparare @receiver-marker(a) / a Mia preparare @ask-someone-with(di) / a Mia di prepara @verb-form-after(di,INFINITIVE)
    asking-someone-to.2:
      say: S la=DEFINITE [ mia=my ] responsabile=boss:la_responsabile | R mi=i:mi | V ha=AUXILIARY detto=tell-instruct+PAST | V2 di=LINKER@ask-someone-with(di) aggiornare=update+INFINITIVE | O2 il=DEFINITE sito=website .
      clauses: 2=O
      not: di aggiornare > aggiornare / ad aggiornare / che aggiornare @ask-someone-with(di)
    asking-someone-to.3:
      say: V@verb-before-clause vuole=want+you+POLITE | L2 che=that-clause@ask-someone-with(che) | S2 [ io=i ] | V2 partecipi=attend+SUBJUNCTIVE@verb-form-after(volere_che,SUBJUNCTIVE) | O2 alla=to+DEFINITE riunione=meeting ?
      clauses: 2=O
      also: V L2 V2 S2 O2
      not: che io partecipi > che io partecipo / che io parteciperò @verb-form-after(volere_che,SUBJUNCTIVE) / di io partecipi @ask-someone-with(che)
    asking-someone-to.4:
      say: S Omar=omar | V ha=AUXILIARY detto=tell-instruct+PAST | R ai=to+DEFINITE suoi=his studenti=student | V2 di=LINKER@ask-someone-with(di) non=not interromperlo=interrupt+INFINITIVE+he@pronoun-in-word .
      clauses: 2=O
      also: R S V V2
      not: di non > non @ask-someone-with(di) / di no @word-for-this-sense(non,no) / a non @ask-someone-with(di)
    asking-someone-to.5:
      say: X [ per_favore=please ] , | V chieda=ask-request+IMPERATIVE+POLITE | R loro=they+DATIVE | V2 di=LINKER@ask-someone-with(di) consegnare=deliver+INFINITIVE | O2 la=DEFINITE merce=goods | T2 lunedì=monday .
      clauses: 2=O
      also: (X , V R / V R , X ,) V2 (O2 T2) / V R V2 (O2 T2) , X
    how-long-since.1:
      say: S Sara=sara | V lavora=work@present-for-continuing | P in=in questa=this clinica=clinic | T da=since>for-duration@since-with(da) sei=six anni=year .
      also: S V T P / (T S) V P
      not: da > di / fa / dal @since-with(da)
    how-long-since.2:
      say: T da=since@since-with(da) quanto_tempo=how-long | V fa=do+you>be+you@present-for-continuing | C il=DEFINITE giornalista=journalist ?
      also: V C T
      not: da quanto_tempo fa > di quanto_tempo fa @since-with(da) / da quanto_tempo farà @present-for-continuing / da quanto_tempo fai @form-matches-listener
    how-long-since.3:
      say: V aspettiamo=wait+we@present-for-continuing | O la=DEFINITE sua=your:suo+POLITE decisione=decision | T da=since@since-with(da) martedì=tuesday .
      also: (V T) O
    how-long-since.4:
      say: V è=be+he@present-for-continuing | C disoccupato=unemployed | L2 da=since@since-with(da_quando) quando=when-link | S2 la=DEFINITE fabbrica=factory | V2 ha=AUXILIARY chiuso=close+PAST .
      also: V C L2 V2 S2 / L2 (S2 V2) , V C
      not: da quando > da @word-needed(quando) / di quando / per quando @since-with(da_quando)
    how-long-since.5:
      say: V sto=PROGRESSIVE+i@present-for-continuing analizzando=analyze | O questi=this risultati=result | T da=since>for-duration@since-with(da) tre=three ore=hour .
      also: (V T) O
      not: da tre ore > tre ore fa / di tre ore @since-with(da) / tre ore da @word-before-noun(da)
    story.1:
      say: S la=DEFINITE signora_Novak=ms-novak | V chiede=ask-request | R a=to Mia=mia | V2 di=LINKER progettare=design-verb+INFINITIVE | O2 un=INDEFINITE logo=logo | R2 per=for una=INDEFINITE panetteria=bakery .
      clauses: 2=O
    story.2:
      say: V disegno=draw+i | T da=since lunedì=monday , | L2 e=and | S2 ogni=every idea=idea | V2 è=be | C2 da_buttare=useless:da_buttare !
      clauses: 2=main
    story.3:
      say: S la=DEFINITE signora_Novak=ms-novak | V scarta=reject:scartare | O dieci=ten disegni=drawing , | L2 ma=but | V2 fissa=stare | O2 un=INDEFINITE semplice=plain cerchio=circle marrone=brown .
      clauses: 2=main
    story.4:
      say: V voglio=want+i | L2 che=that-clause | V2 mandi=send+you+SUBJUNCTIVE | R2 al=to+DEFINITE fornaio=baker | O2 questo=this magnifico=magnificent biscotto=cookie .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V annuisce=nod | L2 e=and | V2 ringrazia=thank | M2 in_segreto=secretly | O2 la=DEFINITE tazza=cup di=of caffè=coffee | S3 che=RELATIVE | V3 ha=AUXILIARY lasciato=leave-behind+PAST | O3 quel=that segno=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Chi ha bisogno di un logo? | Un fornaio. | Un medico. | Un parrucchiere.
    - Che cosa ha lasciato il cerchio marrone? | Una tazza di caffè. | Una penna rotta. | Un biscotto al cioccolato.

then-and-now:
  title: Ieri e oggi
  patterns:
    past-habits:
      name: Parlare delle abitudini del passato
      shape: S V+va O
      notes: past-habit-with(-va) imperfective-for-ongoing
      forms:
        - suonare → suonavo, suonavi, suonava
        - chiudere → chiudevamo, chiudevate, chiudevano
    start-stop-become:
      name: Cominciare, smettere e diventare
      shape:
        - S inizia a Vb
        - S smette di Vb
        - S diventa C
      notes: verb-takes-preposition(iniziare,a) verb-takes-preposition(smettere,di) become-with(diventare)
      forms: smettere → ho smesso
  sentences:
    past-habits.1:
      say: V suonavo=play-music+i+IMPERFECT@past-habit-with(suonavo) | O il=DEFINITE flauto=flute | T ogni=every giorno=day .
      also: (T V) O
      not: suonavo > ero suonare / ero suonando @past-habit-with(suonavo) / ero suonavo @word-not-needed(ero)
    past-habits.2:
      say: S il=DEFINITE signor_Silva=mr-silva | V progettava=design-verb+IMPERFECT@past-habit-with(progettava) | O motori=engine per=for navi=ship .
      not: progettava > progettavo / progettavano @verb-agrees / ha progettava @word-not-needed(ha)
    past-habits.3:
      say: V nuotavamo=swim+we+IMPERFECT@past-habit-with(nuotavamo) | P vicino=near alla=to+DEFINITE cascata=waterfall .
      also: P V
      not: nuotavamo > eravamo nuotare / eravamo nuotando @past-habit-with(nuotavamo) / eravamo nuotavamo @word-not-needed(eravamo)
    past-habits.4:
      say: S [ lei=you:lei+POLITE ] | V collezionava=collect+IMPERFECT@past-habit-with(collezionava) | O cartoline=postcard ?
      also: V O , S
      not: collezionava > collezionavi / collezionavo @verb-agrees / ha collezionava @word-not-needed(ha)
    past-habits.5:
      say: S i=DEFINITE miei=my [ genitori=parent ] | X non=not | V chiudevano=lock+IMPERFECT@past-habit-with(chiudevano) | O la=DEFINITE porta=door | M a_chiave=lock+PART .
      also: S X V M O
    start-stop-become.1:
      say: S Mia=mia | V ha=AUXILIARY iniziato=start+PAST@start-stop-with(iniziare_a) | Vb ad=LINKER andare=go | P in=in>to palestra=gym .
      not: ad andare > di andare / andare / da andare @verb-takes-preposition(iniziare,a)
    start-stop-become.2:
      say: S vostra=your:vostro figlia=daughter | V ha=AUXILIARY smesso=stop-doing+PAST@start-stop-with(smettere_di) | Vb di=LINKER tossire=cough | T la=DEFINITE>at notte=night ?
      also: (T S) V Vb / V Vb T , S
      not: smesso di > smesso a / smesso @verb-takes-preposition(smettere,di) / fermato di @word-for-this-sense(smettere,fermare)
    start-stop-become.3:
      say: T dopo=after la=DEFINITE laurea=graduation | S Nina=nina | V vuole=want | Vb diventare=become@become-with(diventare) | C ricercatrice=researcher:la_ricercatrice@no-article .
      also:
        - S (T V-Vb-C)
        - S V , T , Vb C
      not: diventare > diventare in @word-not-needed(in) / diventare a @word-not-needed(a) / diventa @one-verb-changes
    start-stop-become.4:
      say: V ho=AUXILIARY+i smesso=stop-doing+PAST@start-stop-with(smettere_di) | Vb di=LINKER radermi=shave | L2 perché=because | V2 volevo=want+i+IMPERFECT | O2 la=DEFINITE barba=beard .
      not: di radermi > a radermi / radermi / da radermi @verb-takes-preposition(smettere,di)
    start-stop-become.5:
      say: P in=in questa=this regione=region | S il=DEFINITE clima=climate | V sta=PROGRESSIVE diventando=become@become-with(diventare) | C più=more secco=dry .
      also: S (P V-C)
    story.1:
      say: S il=DEFINITE signor_Silva=mr-silva | V ballava=dance+IMPERFECT | M con=with sua=his moglie=wife | P accanto=next-to alla=to+DEFINITE fontana=fountain .
    story.2:
      say: L2 dopo=after che=LINKER | S2 lei=she | V2 è=AUXILIARY morta=die+PAST , | V ha=AUXILIARY+he smesso=stop-doing+PAST | Vb di=LINKER andarci=go+there | L3 ed=and | V3 è=AUXILIARY rimasto=remain>become | C3 solo=lonely .
      clauses: 3=main
    story.3:
      say: T una=one domenica=sunday | S Omar=omar | O lo=he:lo | V porta=take-somewhere | P lì=there | L2 e=and | V2 inizia=start | V2b a=LINKER suonare=play-music | O2 la=DEFINITE canzone=song preferita=favorite di=of lei=she>her .
      clauses: 2=main
    story.4:
      say: S la=DEFINITE figlioletta=daughter:la_figlioletta+small di=of Omar=omar | V afferra=grab | O le=DEFINITE mani=hand del=of+DEFINITE signor_Silva=mr-silva , | L2 e=and | S2 i=DEFINITE due=two>they | V2 ballano=dance .
      clauses: 2=main
    story.5:
      say: S anche=also mia=my moglie=wife | R mi=i:mi>my | V pestava=step-verb+IMPERFECT | O i=DEFINITE piedi=foot !
  questions:
    - Dove ballavano il signor Silva e sua moglie? | Accanto alla fontana. | Sul ponte. | Nel loro giardino.
    - Chi balla adesso con il signor Silva? | La figlia di Omar. | La moglie di Omar. | La madre di Omar.

the-news:
  title: Le notizie
  patterns:
    what-was-done:
      name: Dire che cosa ha subito qualcuno o qualcosa
      shape:
        - S è stato V+to da …
        - S sarà V+to
      notes: passive-with(essere) agent-with(da) verb-agrees-gender
      forms:
        - ha danneggiato → è stato danneggiato
        - è stata scoperta, sono stati scoperti
    people-in-general:
      name: Dire che cosa fa la gente in generale
      shape: si V …
      notes: people-in-general-with(si) word-before-word(non,si)
      forms:
        - cucinare → si cucina
        - dovrebbe → non si dovrebbe
  sentences:
    what-was-done.1:
      say: S il=DEFINITE vecchio=old ponte=bridge | V è=AUXILIARY stato=PASSIVE@passive-with(essere) danneggiato=damage-verb | E@doer-after-verb dal=by+DEFINITE@agent-with(da) temporale=storm .
      also: il ponte vecchio è stato danneggiato dal temporale.
      not: danneggiato dal > danneggiato del @agent-with(da) / danneggiata dal @verb-agrees-gender / danneggiare dal @form-needed(PARTICIPLE)
    what-was-done.2:
      say: T ieri=yesterday | S due=two uomini=man+PLURAL | V sono=AUXILIARY stati=PASSIVE@passive-with(essere) arrestati=arrest | P al=at+DEFINITE confine=border .
      also:
        - S V (T P) / S T V P / (T P) (S V) / T V (S P) / V S (P T)
        - V T (S P) / P V (S T) / P S V T
      not: sono stati arrestati > hanno stati arrestati @passive-with(essere) / sono stato arrestati / sono stati arrestato @verb-agrees
    what-was-done.3:
      say: S la=DEFINITE biblioteca=library | V sarà=PASSIVE+FUTURE@passive-with(essere) ricostruita=rebuild | T l'~=DEFINITE anno=year prossimo=next .
      also: T (S V) / S T V
      not: ricostruita > ricostruito @verb-agrees-gender / ricostruire / ricostruendo @form-needed(PARTICIPLE)
    what-was-done.4:
      say: P in=in una=INDEFINITE grotta=cave | V@verb-before-new-subject è=AUXILIARY stato=PASSIVE@passive-with(essere) scoperto=discover | S@new-subject-last un=INDEFINITE ragno=spider raro=rare .
      also:
        - S V P / V (S P)
        - un raro ragno è stato scoperto in una grotta.
        - in una grotta è stato scoperto un raro ragno.
        - è stato scoperto un raro ragno in una grotta.
        - P S V
        - è stato scoperto in una grotta un raro ragno.
    what-was-done.5:
      say: X non=not | V siamo=AUXILIARY+we stati=PASSIVE@passive-with(essere) avvertiti=warn | M dei=of+DEFINITE>about rischi=risk .
      also: M X V
      not: siamo stati avvertiti > abbiamo stati avvertiti @passive-with(essere) / siamo stati avvertito @verb-agrees / siamo stati avvertire @form-needed(PARTICIPLE)
    people-in-general.1:
      say: P in=in India=india | V si=one-general>people@people-in-general-with(si) cucina=cook | M con=with molte=many spezie=spice diverse=different .
      also:
        - V M P
        - V P M
        - in India si cucina con molte diverse spezie.
      not: si cucina > cucina si @word-before-word(si,cucina) / si cucinare @verb-agrees / se cucina @people-in-general-with(si)
    people-in-general.2:
      say: S la=DEFINITE gente=people@people-in-general-with(la_gente) | V spreca=waste | O una/un'~=INDEFINITE quantità=amount enorme=huge di=of cibo=food .
      also:
        - la gente spreca una enorme quantità di cibo.
        - la gente spreca una quantità di cibo enorme.
        - la gente spreca un'enorme quantità di cibo.
      not: la gente spreca > la gente sprecano @verb-agrees / gente spreca @definite-for-general / le gente spreca @article-agrees
    people-in-general.3:
      say: X non=not | V si=one-general@people-in-general-with(si) dovrebbe=should | Vb credere=believe | O a=to ogni=every titolo=headline [ di=of giornale=newspaper ] .
      not: non si dovrebbe > si non dovrebbe @word-before-word(non,si) / non dovrebbe si @word-before-word(si,dovrebbe) / non si dovresti @verb-agrees
    people-in-general.4:
      say: M come=how | V si=one-general>people@people-in-general-with(si) festeggia=celebrate | T normalmente=normally | O un=INDEFINITE matrimonio=wedding | P qui=here ?
      also:
        - M V (T O P) / P M V (T O) / T M V (O P) / (T P) M V O
        - M T V O P
    people-in-general.5:
      say: P nei=in+DEFINITE villaggi=village costieri=coastal | T in_genere=generally | V si=one-general>people@people-in-general-with(si) mangia=eat | O più=more pesce=fish .
      also:
        - T P V O / P V (T O) / (T V) O P
        - V O (P T)
      not: si mangia > si mangiano / si mangiare @verb-agrees / mangia si @word-before-word(si,mangia)
    story.1:
      say: S la=DEFINITE gente=people | V legge=read | T raramente=rarely | O gli=DEFINITE articoli=article seri=serious di=of Leo=leo sull'~=about+DEFINITE economia=economy .
    story.2:
      say: T un_giorno=one-day | S lui=he | V sale=climb | P su=on un=INDEFINITE albero=tree | L2 per=so-that:per | V2 salvare=rescue+INFINITIVE | O2 un=INDEFINITE pappagallo=parrot | L3 e=and | X3 non=not | V3 riesce=manage>can | V3b a=LINKER scendere=descend .
      clauses: 3=main
    story.3:
      say: S il=DEFINITE pappagallo=parrot | V vola=fly | P a=to casa=home , | L2 ma=but | S2 Leo=leo | V2 viene=come>PASSIVE@passive-with(venire) salvato=rescue | E2@doer-after-verb dai=by+DEFINITE pompieri=firefighter .
      clauses: 2=main
    story.4:
      say: T la=DEFINITE mattina=morning dopo=after>next | S la=DEFINITE sua=his foto=photo | V viene=come>PASSIVE pubblicata=publish>print | P su=on tutti=all>every i=DEFINITE giornali=newspaper .
    story.5:
      say: T dopo=after dieci=ten anni=year | V sono=be+i | Tb finalmente=finally | C una=INDEFINITE celebrità=celebrity !
  questions:
    - Di che cosa parlano gli articoli di Leo? | Di economia. | Di animali selvatici. | Di persone famose.
    - Che fine fa il pappagallo? | Vola a casa. | Lo prendono i pompieri. | Resta sull'albero.

guessing:
  title: Supposizioni
  patterns:
    what-may-be:
      name: Dire che cosa potrebbe essere vero
      shape:
        - S potrebbe Vb
        - S potrebbe non Vb
      notes: possibility-with(potrebbe) verb-form-after(potere,INFINITIVE)
      forms:
        - sono → potrebbero essere
        - c'è → potrebbe esserci
    must-or-seems:
      name: Dire che cosa deve essere vero o sembra vero
      shape:
        - S deve essere C
        - S sembra C
      notes: deduction-with(dovere) seeming-with(sembrare)
      forms:
        - è falso → deve essere falso
        - c'è → ci deve essere
  sentences:
    what-may-be.1:
      say: S le=DEFINITE chiavi=key | V potrebbero=may+CONDITIONAL@possibility-with(potrebbero) | Vb essere=be | P nel=in+DEFINITE tuo=your zaino=backpack .
      also: V Vb P , S
      not: potrebbero essere > potrebbe essere @verb-agrees / potrebbero sono @one-verb-changes / potrebbero di essere @word-not-needed(di)
    what-may-be.2:
      say: S [ lei=you:lei+POLITE ] | V potrebbe=may+CONDITIONAL@possibility-with(potrebbe) | Vb avere=have | O una/un'~=INDEFINITE lieve=mild infezione=infection .
      also:
        - lei potrebbe avere una infezione lieve.
        - lei potrebbe avere un'infezione lieve.
      not: potrebbe avere > potresti avere @verb-agrees / potrebbe ha / potrebbe abbia @one-verb-changes
    what-may-be.3:
      say: T stasera=tonight | V potrebbe=may+CONDITIONAL@possibility-with(potrebbe) | Vb esserci=exist | S@existing-thing-after-verb una=INDEFINITE bufera_di_neve=snowstorm .
      also: V Vb (S T)
      not: potrebbe esserci > potrebbe c'è @one-verb-changes / potrebbero esserci @verb-agrees / potrebbe averci @existence-with(esserci)
    what-may-be.4:
      say: X non=not | V mangiate=eat+IMPERATIVE+PLURAL | O quei=that funghi=mushroom , | L2 [ perché=because ] | V2 potrebbero=may+they+CONDITIONAL@possibility-with(potrebbero) | V2b essere=be | C2 velenosi=poisonous .
      not: potrebbero essere > potrebbe essere @verb-agrees / potrebbero sono / potrebbero siano @one-verb-changes
    what-may-be.5:
      say: V potremmo=may+we+CONDITIONAL@possibility-with(potremmo) | X non=not | Vb raggiungere=reach | O il=DEFINITE porto=harbor | T prima=before del=of+DEFINITE tramonto=sunset .
      also: T V X Vb O
    must-or-seems.1:
      say: V deve=must-deduction+you+POLITE@deduction-with(dovere) | Vb essere=be | C molto=very orgogliosa=proud | M di=of sua=your:suo+POLITE figlia=daughter .
      not: deve essere > deve è @one-verb-changes / deve di essere @word-not-needed(di) / devono essere @verb-agrees
    must-or-seems.2:
      say: S la=DEFINITE signora_Novak=ms-novak | V sembra=seem@seeming-with(sembrare) | C soddisfatta=satisfied | M dei=of+DEFINITE miei=my progressi=progress .
      not: sembra soddisfatta > sembra soddisfatto @adjective-agrees / si sembra soddisfatta @word-not-needed(si) / sembra di soddisfatta @word-not-needed(di)
    must-or-seems.3:
      say: V ci=exist+PART deve=must-deduction@deduction-with(dovere) essere=exist | S@existing-thing-after-verb un=INDEFINITE errore=mistake | P in=in questi=this calcoli=calculation .
      also:
        - P V S
        - V P S
      not: ci deve essere > deve ci essere @word-before-word(ci,deve) / ci deve è @one-verb-changes / ci devono essere @verb-agrees
    must-or-seems.4:
      say: S i=DEFINITE prezzi=price di=of questo=this albergo=hotel | V sembrano=seem@seeming-with(sembrare) | C ragionevoli=reasonable .
      also: V C S
      not: sembrano ragionevoli > sembra ragionevoli @verb-agrees / sembrano ragionevole @adjective-agrees / sembrano che ragionevoli @word-not-needed(che)
    must-or-seems.5:
      say: S questo=this braccialetto=bracelet | V è=be | C molto=very economico=cheap , | L2 quindi=so | V2 deve=must-deduction@deduction-with(dovere) | V2b essere=be | C2 falso=fake .
      clauses: 2=main
      also: S V C , V2 (L2 V2b) C2
    story.1:
      say: S Sara=sara | V torna=return>come | P a=to casa=home | L2 e=and | V2 trova=find | P2 sul=on+DEFINITE tavolo=table | O2 uno=INDEFINITE strano=strange oggetto=object nero=black .
      clauses: 2=main
    story.2:
      say: V pensa=think+she | L2 che=that-clause | V2 possa=may+SUBJUNCTIVE | V2b essere=be | C2 una=INDEFINITE pietra=rock | M2 per=for la=DEFINITE lezione=lesson di=of Omar=omar sui=about+DEFINITE vulcani=volcano .
      clauses: 2=O
    story.3:
      say: S questa=this | V deve=must-deduction | Vb avere=have>be | O un=one milione=million di=of anni=year !
    story.4:
      say: S Omar=omar | V sembra=seem | C imbarazzato=embarrassed | L2 e=and , | M2 in_silenzio=silently>quietly , | P2@pronoun-before-verb ci=it:ci | V2 mette=put | P2b sopra=over>on | O2 una=INDEFINITE candelina=candle:la_candelina .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O lo=he:lo | V bacia=kiss | L2 e=and | V2 mangia=eat | M2 coraggiosamente=bravely | O2 un=INDEFINITE pezzo=piece della=of+DEFINITE sua=her torta=cake di=of compleanno=birthday .
      clauses: 2=main
  questions:
    - Secondo Sara, che cos'è l'oggetto? | Una pietra. | Un cappello. | Un giocattolo.
    - Che cos'è in realtà? | Una torta. | Una lampada. | Una pagnotta.

obstacles:
  title: Ostacoli
  patterns:
    too-or-enough:
      name: Dire che qualcosa è troppo o è abbastanza
      shape:
        - S V troppo C per …
        - S V abbastanza C per …
      notes: too-much-with(troppo) enough-with(abbastanza)
      forms:
        - stretta → troppo stretta
        - plastica → troppa plastica
    against-expectation:
      name: Dire che una cosa è vera nonostante un'altra
      shape:
        - anche se S V , S V
        - sebbene S sia C , S V
      notes: although-with(anche_se) verb-form-after(sebbene,SUBJUNCTIVE)
      forms:
        - anche se è → sebbene sia
        - anche se era → sebbene fosse
  sentences:
    too-or-enough.1:
      say: S questa=this strada=street | V è=be | C troppo=too@too-much-with(troppo) stretta=narrow | M per=for un=INDEFINITE autobus=bus .
      also: (M S) V C
      not: troppo stretta > troppa stretta @word-never-changes(troppo) / troppo stretto @adjective-agrees / troppo di stretta @word-not-needed(di)
    too-or-enough.2:
      say: S il=DEFINITE coltello=knife | X non=not | V è=be | C abbastanza=enough@enough-with(abbastanza) affilato=sharp | V2 per=for tagliare=cut+INFINITIVE | O2 l'~=DEFINITE ananas=pineapple .
      also:
        - V2 O2 , S X V C
        - il coltello non è affilato abbastanza per tagliare l'ananas.
        - per tagliare l'ananas, il coltello non è affilato abbastanza.
      not: per tagliare > di tagliare / tagliare @fixed-pair(abbastanza,per) / per taglia @verb-form-after(per,INFINITIVE)
    too-or-enough.3:
      say: X non=not | V ho=have+i | O abbastanza=enough@enough-with(abbastanza) pazienza=patience | V2 per=for giocare=play+INFINITIVE | O2 a=at scacchi=chess .
      also:
        - V2 O2 X V O
        - non ho pazienza abbastanza per giocare a scacchi.
        - non ho la pazienza per giocare a scacchi.
        - non ho la pazienza di giocare a scacchi.
      not: abbastanza > abbastanza di @word-not-needed(di) / abbastanza la @word-not-needed(la) / basta @word-for-this-sense(abbastanza,basta)
    too-or-enough.4:
      say: P nell'~=in+DEFINITE oceano=ocean | V c'è=exist | S@existing-thing-after-verb troppa=too+much@word-agrees-with(troppa,plastica) plastica=plastic .
      also: V S P
      not: troppa > troppo / troppe @word-agrees-with(troppa,plastica) / troppa di @word-not-needed(di)
    too-or-enough.5:
      say: S suo=your:suo+POLITE figlio=son | V è=be | C abbastanza=enough@enough-with(abbastanza) grande=big>old | V2 per=for viaggiare=travel+INFINITIVE | M2 da_solo=alone:da_solo ?
      also:
        - V C (S V2-M2)
        - suo figlio è grande abbastanza per viaggiare da solo?
        - è grande abbastanza suo figlio per viaggiare da solo?
    against-expectation.1:
      say: L2 sebbene=although@although-with(sebbene) | S2 il=DEFINITE sentiero=path | V2 fosse=be+SUBJUNCTIVE+PAST@verb-form-after(sebbene,SUBJUNCTIVE) | C2 ripido=steep , | V abbiamo=AUXILIARY+we raggiunto=reach+PAST | O la=DEFINITE cima=top .
      also:
        - V O , L2 S2 V2 C2
        - L2 V2 C2 S2 , V O
      not: fosse > era / sarebbe / essere @verb-form-after(sebbene,SUBJUNCTIVE)
    against-expectation.2:
      say: L2 sebbene=although@although-with(sebbene) | V2 abbia=have+she+SUBJUNCTIVE>be+she@verb-form-after(sebbene,SUBJUNCTIVE) | O2 talento=talent>talented , | X non=not | V ha=have+she | O molta=much fiducia_in_sé=confidence .
      also: X V O , L2 V2 O2
      not: abbia > ha / avrebbe / avere @verb-form-after(sebbene,SUBJUNCTIVE)
    against-expectation.3:
      say: V amo=love+i | O la=DEFINITE mia=my professione=profession , | L2 anche_se=although:anche_se@although-with(anche_se) | V2 è=be | T2 spesso=often | C2 stressante=stressful .
      also:
        - V O , L2 T2 V2 C2 / L2 (V2 T2) C2 , V O
        - V O , L2 T2 C2 / L2 T2 C2 , V O ~V2
      not: anche_se è > anche_se sia / anche_se essere @verb-form-after(anche_se,INDICATIVE) / anche è @although-with(anche_se)
    against-expectation.4:
      say: L2 anche_se=although:anche_se@although-with(anche_se) | V2 litigano=argue+they | T2 spesso=often , | V si=each-other:si rispettano=respect-verb+they .
      also: V , L2 (V2 T2) / L2 T2 V2 , V
      not: litigano > litighino / litigare / litigati @verb-form-after(anche_se,INDICATIVE)
    against-expectation.5:
      say: O mi=i:mi | V ha=AUXILIARY+he riconosciuto=recognize+PAST | L2 anche_se=although:anche_se@although-with(anche_se) | V2 indossavo=wear+i+IMPERFECT | O2 il=DEFINITE casco=helmet .
      also: L2 V2 O2 , O V
    story.1:
      say: S il=DEFINITE ristorante=restaurant di=of Tom=tom | V è=be | C troppo=too piccolo=small | M per=for la=DEFINITE festa=party di=of compleanno=birthday di=of Nina=nina .
    story.2:
      say: L2 anche_se=although:anche_se | V2 ha=have+he | O2 abbastanza=enough cibo=food | R2 per=for tutti=everyone , | V ha=have+he | O solo=only dodici=twelve sedie=chair .
    story.3:
      say: L2 anche_se=although:anche_se | V2 odia=hate+he | O2 la=DEFINITE musica=music alta=high>loud , | S il=DEFINITE signor_Silva=mr-silva | V offre=offer | M generosamente=generously | O il=DEFINITE suo=his giardino=garden .
    story.4:
      say: T a=at mezzanotte=midnight | S gli=DEFINITE studenti=student | V sono=be | C troppo=too stanchi=tired | V2 per=for ballare=dance+INFINITIVE , | L3 e=and | S3 la=DEFINITE musica=music | V3 si=REFLEXIVE ferma=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone solo=only un'~=one altra=other>more canzone=song , | X per_favore=please , | L2 e=and | M2@fragment-alone un_po'=a-little più=more forte=loudly !
      clauses: 2=main
  questions:
    - Che cosa manca a Tom? | Le sedie. | Il cibo. | I piatti.
    - Chi vuole ancora musica a mezzanotte? | Il signor Silva. | Nina. | Gli studenti.
