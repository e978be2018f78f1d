understatement:
  title: Underdrivelse
  patterns:
    double-negative:
      name: Si ja ved å benekte det motsatte
      shape:
        - S er ikke u+C
        - S er ikke uten …
      notes: double-negative understatement-with(ikke_uten)
      forms:
        - vanlig → ikke uvanlig
        - mulig → ikke umulig
    dry-irony:
      name: Snakke med tørr ironi
      shape:
        - S er neppe C
        - S er ikke akkurat C
        - S er alt annet enn C
      notes: understatement-with(neppe) understatement-with(ikke_akkurat) far-from-with(alt_annet_enn)
  sentences:
    double-negative.1:
      say: S det=PLACEHOLDER | V er=be | X ikke=not | C uvanlig=unusual@double-negative | L2 at=that-clause | S2 prisene=price+PLURAL+DEFINITE | V2 svinger=fluctuate | T2 på=on>at denne=this tiden=time+DEFINITE av=of året=year+DEFINITE .
      clauses: 2=Sb
      also:
        - L2 S2 V2 T2 , V X C ~S
        - på denne tiden av året er det ikke uvanlig at prisene svinger.
        - S V X C L2 S2 T2 V2
        - det er ikke uvanlig på denne tiden av året at prisene svinger.
      not: er ikke uvanlig > ikke er uvanlig @negation-after-verb / er uvanlig ikke @word-before-word(ikke,uvanlig) / er ingen uvanlig @word-for-this-sense(ikke,ingen)
    double-negative.2:
      say: S forslaget=proposal+DEFINITE ditt=your | V er=be | X ikke=not | C uten=without@double-negative fortrinn=merit+PLURAL , | L2 men=but | S2 [ det=it ] | V2 trenger=need | O2 et=INDEFINITE mer=more realistisk=realistic budsjett=budget .
      clauses: 2=main
      not: ikke uten > uten ikke @word-before-word(ikke,uten) / ikke utenfor @word-for-this-sense(uten,utenfor) / ikke uten av @word-not-needed(av)
    double-negative.3:
      say: S [ en=INDEFINITE ] forsoning=reconciliation mellom=between de=DEFINITE+PLURAL to=two familiene=family+PLURAL+DEFINITE | V er=be | X ikke=not | C umulig=impossible@double-negative , | T selv=even:selv nå=now .
      also:
        - (T V (S X) / S V T X) C
        - selv ikke nå er en forsoning mellom de to familiene umulig.
        - en forsoning mellom de to familiene er selv ikke nå umulig.
    double-negative.4:
      say: S jeg=i | V kan=can | X ikke=not | Vb si=say | L2 at=that-clause | S2 jeg=i | X2 ikke=not>none@double-negative | V2 lengter=feel:lengte+nostalgia | P2 tilbake=back>nostalgia til=to studietiden=student+time:en_studietid+DEFINITE>year .
      clauses: 2=O
      also:
        - L2 S2 X2 V2 P2 , V S X Vb
        - S V X Vb S2 X2 V2 P2 ~L2
    double-negative.5:
      say: S vi=we | V er=be | X ikke=not | C uvitende=unaware@double-negative | M om=about>of risikoen=risk+DEFINITE ved=at>of en=INDEFINITE så=so-degree>such strabasiøs=arduous reise=journey .
      not: er ikke uvitende > ikke er uvitende @negation-after-verb / er uvitende ikke @word-before-word(ikke,uvitende) / er nei uvitende @word-for-this-sense(ikke,nei)
    dry-irony.1:
      say: V2@infinitive-first å=INFINITIVE miste=lose | O2 tre=three paraplyer=umbrella+PLURAL | T2 på=on>in én=one uke=week | V er=be | X neppe=hardly-ironic@understatement-with(neppe) | C [ et=INDEFINITE ] bevis=proof på=on>of [ en=INDEFINITE ] ufeilbarlig=infallible hukommelse=memory .
      clauses: 2=S
      not: er neppe > neppe er @verb-second / er neppe ikke @single-negative(neppe) / er hardt @word-for-this-sense(neppe,hardt)
    dry-irony.2:
      say: S hotellet=hotel+DEFINITE vårt=our mellom=between flyplassen=airport+DEFINITE og=and motorveien=highway+DEFINITE | V var=be+PAST | C alt=everything>anything-but@far-from-with(alt_annet_enn) annet=other+NEUTER enn=than fredelig=tranquil .
      also: hotellet vårt mellom motorveien og flyplassen var alt annet enn fredelig.
      not: alt annet enn > alt annet som / alle annet enn / alt annet men @fixed-expression(alt_annet_enn)
    dry-irony.3:
      say: M etter=after>judging-by meldingen=message+DEFINITE din=your å=INFINITIVE dømme=judging-by@fixed-expression(etter_…_å_dømme) | V er=be | S korthet=brevity | X ikke=not | Xb akkurat=exactly@understatement-with(ikke_akkurat) | C din=your største=great-degree+SUPERLATIVE styrke=strength>strong-point .
      also:
        - M V X (S Xb) C
        - S V X Xb C , M
        - S V M X Xb C
        - å dømme etter meldingen din er korthet ikke akkurat din største styrke.
        - å dømme etter meldingen din er ikke korthet akkurat din største styrke.
        - korthet er ikke akkurat din største styrke, å dømme etter meldingen din.
    dry-irony.4:
      say: S to=two gulrøtter=carrot+PLURAL og=and en=INDEFINITE kald=cold potet=potato | V er=be | X neppe=hardly-ironic@understatement-with(neppe) | C noen=any overdådig=opulent middag=dinner .
      also:
        - C V S X
        - en kald potet og to gulrøtter er neppe noen overdådig middag.
      not: er neppe noen > er neppe ingen @single-negative(neppe) / neppe er noen @verb-second / neppe noen @word-needed(er)
    dry-irony.5:
      say: S forklaringen=explanation+DEFINITE hennes=her , | Cb@aside-after-phrase full=full av=of teknisk=technical sjargong=jargon , | V var=be+PAST | C alt_annet_enn=anything-but@far-from-with(alt_annet_enn) nyttig=useful>helpful | M for=for>to en=INDEFINITE nybegynner=beginner .
      also:
        - M V S , Cb , C
        - S , Cb , V M C
    story.1:
      say: T etter=after timevis=hour:timevis med=with>of møysommelig=painstaking arbeid=work-noun | V serverte=serve+PAST | S Omar=omar | R Sara=sara | O en=INDEFINITE helt=completely svart=black bursdagskake=birthday+cake .
    story.2:
      say: S den=it:den | V er=be | X neppe=hardly-ironic | C noe=any+NEUTER mesterverk=masterpiece , | L2 men=but | S2 midten=middle+DEFINITE | V2 er=be | X2 ikke=not | C2 helt=entirely uten=without smak=flavor .
      clauses: 2=main
    story.3:
      say: C indignert=indignant | V prøvde=try+PAST | S Omar=omar | Vb å=INFINITIVE skjære=cut | O et=INDEFINITE stykke=piece>slice , | L2 og=and | S2 kniven=knife+DEFINITE | V2 brakk=break-intransitive:brekke+PAST .
      clauses: 2=main
    story.4:
      say: T så=then | V kom=come+PAST>arrive | S Tom=tom | M med=with en=INDEFINITE upåklagelig=impeccable kake=cake , | O2 som=RELATIVE | S2 Sara=sara | V2 hadde=PAST_PERFECT | V2b bestilt=order+PARTICIPLE | T2 en=INDEFINITE uke=week i_forveien=beforehand:i_forveien .
      clauses: 2=in-M
    story.5:
      say: T etter=after ti=ten års=year+GENITIVE ekteskap=marriage , | X@aside-after-phrase min=my kjære=dear , | V kom=come+PAST>be | Xb ikke=not | S denne=this katastrofen=calamity+DEFINITE | C helt=wholly uventet=unexpected .
  questions:
    - Hva skjedde da Omar prøvde å skjære et stykke? | Kniven brakk. | Fatet falt i gulvet. | Han skadet fingeren.
    - Hvorfor kom Tom med en kake? | Sara hadde bestilt den. | Omar hadde ringt etter hjelp. | Den var til overs på restauranten.

speeches:
  title: Taler
  patterns:
    rhetorical-question:
      name: Stille et spørsmål som ikke trenger svar
      shape:
        - hvem V vel ikke O ?
        - hva V S uten … ?
      notes: rhetorical-question verb-after-question-word
    balanced-opposites:
      name: Veie to motsetninger mot hverandre
      shape:
        - S V C , mens S V C
        - ikke for å V O , men for å V O
      notes: parallel-halves whereas-with(mens) fixed-pair(ikke,men)
  sentences:
    rhetorical-question.1:
      say: S hvem=who av=of>among oss=we+OBJECT | V har=PERFECT | X [ vel=EMPHASIS@rhetorical-question ] | T aldri=never | Vb falt=fall+PARTICIPLE>succumb | O for=for>to fristelsen=temptation+DEFINITE | L2 til=to | V2@infinitive-first å=INFINITIVE utsette=postpone | O2 en=INDEFINITE vanskelig=difficult oppgave=task ?
      clauses: 2=in-O
      not: har vel aldri falt > vel aldri har falt @verb-after-question-word / har vel falt aldri @word-before-word(aldri,falt) / har vel aldri falle @verb-form-after(har,PARTICIPLE)
    rhetorical-question.2:
      say: O hva=what@rhetorical-question | V vil=FUTURE | S ettertiden=posterity+DEFINITE | Vb tenke=think:tenke | M om=about oss=we+OBJECT | L2 hvis=if | S2 vi=we | V2 sløser_bort=squander | O2 alt=everything | S3 vi=we | V3 har=PERFECT | V3b arvet=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also: L2 S2 V2 O2 S3 V3 V3b , O V S Vb M
      not: vil ettertiden tenke > ettertiden vil tenke @verb-after-question-word / vil tenke ettertiden @subject-after-verb-in-question / vil ettertiden tenkte @plain-verb-with(vil)
    rhetorical-question.3:
      say: O hva=what | V nytter=be:nytte+use-benefit | X [ vel=EMPHASIS@rhetorical-question ] | S [ et=INDEFINITE ] stort=great-degree+NEUTER talent=talent | M uten=without utholdenhet=stamina>tenacity | L2 til=to | V2@infinitive-first å=INFINITIVE fullføre=finish | O2 arbeidet=work-noun+DEFINITE ?
      clauses: 2=in-M
      also: M L2 V2 O2 , O V X S
    rhetorical-question.4:
      say: M hvordan=how@rhetorical-question | V skulle=CONDITIONAL | S jeg=i | Vb kunne=can godta=condone | O [ en=INDEFINITE ] så=so-degree>such hjerteløs=callous oppførsel=behavior | L2 og=and | X2 likevel=nevertheless | V2@verb-before-object kalle=call-name | O2 meg=REFLEXIVE>self | C2 lege=doctor ?
      clauses: 2=main
      also:
        - hvordan kunne jeg godta en så hjerteløs oppførsel og likevel kalle meg lege?
        - M V S Vb O L2 V2 O2 C2 X2
        - hvordan skulle jeg godta en så hjerteløs oppførsel og likevel kalle meg lege?
    rhetorical-question.5:
      say: V tror=believe | S dere=you-plural | X virkelig=really@rhetorical-question | L2 [ at=that-clause ] | S2 rent=clean+NEUTER vann=water | X2 bare=only | V2 er=be | C2 en=INDEFINITE vare=commodity som=like-similar alle=all>any andre=other+PLURAL ?
      clauses: 2=O
      also: V S X L2 S2 V2 X2 C2
      not: tror dere virkelig > dere virkelig tror @verb-first-in-question / tro dere virkelig @form-needed(PRESENT) / tror deres virkelig @word-for-this-sense(dere,deres)
    balanced-opposites.1:
      say: S tillit=trust-noun | V bygges=build+PASSIVE@parallel-halves | T over=over>during mange=many år=year+PLURAL , | L2 men=but | V2 tapes=lose:tape+PASSIVE@parallel-halves | T2 på=on>in sekunder=second-time+PLURAL .
      clauses: 2=main
      not: tapes > taper / tape @passive-with(-s) / er tapes @word-not-needed(er)
    balanced-opposites.2:
      say: S berømmelse=fame | V er=be | C høylytt=loud:høylytt og=and flyktig=ephemeral , | L2 mens=whereas@parallel-halves | S2 ekte=genuine vennskap=friendship | V2 er=be | C2 stille=quiet og=and varig=lasting .
      also:
        - L2 S2 V2 C2 , V S C
        - mens berømmelse er høylytt og flyktig, er ekte vennskap stille og varig.
        - berømmelse er flyktig og høylytt, mens ekte vennskap er varig og stille.
        - ekte vennskap er stille og varig, mens berømmelse er høylytt og flyktig.
        - berømmelse er flyktig og høylytt, mens ekte vennskap er stille og varig.
        - berømmelse er høylytt og flyktig, mens ekte vennskap er varig og stille.
    balanced-opposites.3:
      say: S vi=we | V har=PERFECT | X ikke=not | Vb kommet=come+PARTICIPLE | L2 for=for>so-that | V2@infinitive-first å=INFINITIVE sørge_over=lament | O2 fortiden=past-noun+DEFINITE , | L3 men=but>but-rather@fixed-pair(ikke,men) for=for>so-that | V3@infinitive-first å=INFINITIVE forberede=prepare oss=REFLEXIVE | O3 på=on>for fremtiden=future+DEFINITE .
      clauses: 3=beside-2
      also: S V Vb , X L2 V2 O2 , L3 V3 O3
      not: men for å > enn for å @fixed-pair(ikke,men) / mens for å @word-for-this-sense(men,mens) / men for @word-needed(å)
    balanced-opposites.4:
      say: P i=in ensomheten=solitude+DEFINITE@parallel-halves | V lærte=learn+PAST | S jeg=i | Vb å=INFINITIVE forstå=understand | O meg=REFLEXIVE selv=self , | L2 [ og=and ] | P2 i=in fellesskapet=companionship:et_fellesskap+DEFINITE | V2 lærte=learn+PAST | S2 jeg=i | V2b å=INFINITIVE forstå=understand | O2 andre=other+PLURAL .
      clauses: 2=main
      also:
        - (P V S Vb O / S V Vb O P) , L2 (P2 V2 S2 V2b O2 / S2 V2 V2b O2 P2)
        - P V S Vb O , L2 P2 V2b O2 ~V2 ~S2
    balanced-opposites.5:
      say: M med=with hver=every ny=new venn=friend | V blir=become>diminish | S våre=our+PLURAL sorger=sorrow+PLURAL | C mindre=small+COMPARATIVE>diminish@parallel-halves | L2 og=and | S2 våre=our+PLURAL gleder=joy+PLURAL | C2 flere=many+COMPARATIVE>multiply@parallel-halves .
      clauses: 2=main
      notes: repeat-left-out
      also: våre sorger blir mindre og våre gleder flere med hver ny venn.
      not: blir våre sorger > våre sorger blir @subject-after-verb-second / bli våre sorger @form-needed(PRESENT) / blir vår sorger @possessive-agrees
    story.1:
      say: S byen=town+DEFINITE | V planla=plan-verb+PAST | Vb å=INFINITIVE rive=demolish | O den=DEFINITE gamle=old , forfalne=derelict broen=bridge+DEFINITE , | L2 så=so | S2 herr_Silva=mr-silva | V2 reiste_seg=stand-up+PAST | L3 for=for>so-that | V3@infinitive-first å=INFINITIVE ta_ordet=speak:ta_ordet .
      clauses: 2=main 3=under-2
    story.2:
      say: S hvem=who>which av=of dere=you-plural | V lærte=learn+PAST | X vel=EMPHASIS | Xb ikke=not | Vb å=INFINITIVE fiske=fish-verb | P fra=from den=that broen=bridge+DEFINITE | T som=as barn=child ?
    story.3:
      say: S den=it:den | V bar=carry+PAST>support | O oss=we+OBJECT | T i=in vår=our ungdom=youth , | L2 og=and | S2 vi=we | V2 må=must | V2b støtte=support | O2 den=it:den | T2 i=in dens=its alderdom=old-age .
      clauses: 2=main
    story.4:
      say: T etter=after dundrende=resounding applaus=applause | V spurte=ask+PAST | S noen=someone | T2@opener-first(hvor) hvor_lang_tid=how-long:hvor_lang_tid | S2 det=PLACEHOLDER | V2 ville=FUTURE+PAST | V2b ta=take-time | V3@infinitive-first å=INFINITIVE planlegge=plan-verb | O3 reparasjonene=repair-noun+PLURAL+DEFINITE .
      clauses: 2=O 3=S2b
    story.5:
      say: P fra=from vesken=bag+DEFINITE | V tok=take+PAST | S herr_Silva=mr-silva | Vb frem=take-out+PART | O de=DEFINITE+PLURAL omhyggelige=meticulous tegningene=drawing+PLURAL+DEFINITE>technical-drawing | S2 han=he | V2 hadde=PAST_PERFECT | V2b fullført=finish+PARTICIPLE | T2 tjue=twenty år=year+PLURAL tidligere=earlier .
      clauses: 2=in-O
  questions:
    - Hva minnet herr Silva tilhørerne om? | Den gangen de lærte å fiske. | Skoleveien. | En stor flom.
    - Hva hadde han i vesken? | Tegninger til reparasjonene. | Bilder av kona. | En stein fra broen.

contracts:
  title: Kontrakter
  patterns:
    rights-and-duties:
      name: Fastsette rettigheter og plikter
      shape:
        - S har rett til å V O
        - S plikter å Vb O
        - S skal Vb O
      notes: formal-right-with(ha_rett_til) formal-duty-with(plikte_å) formal-duty-with(skal)
    remote-condition:
      name: Ta høyde for et lite sannsynlig tilfelle
      shape:
        - skulle S Vb O , V S …
        - dersom S skulle Vb O , V S …
      notes: remote-condition-with(skulle) verb-first-in-condition verb-first-after-clause
  sentences:
    rights-and-duties.1:
      say: S leietakeren=tenant+DEFINITE | V har=have>be | O rett=right-entitlement>entitled@formal-right-with(ha_rett_til) | L2 til=to | V2@infinitive-first å=INFINITIVE bruke=use | O2 hagen=garden+DEFINITE | L3 og=and | V3 plikter=be:plikte+obliged@formal-duty-with(plikter_å) | V3b å=INFINITIVE vedlikeholde=maintain | O3 den=it:den .
      clauses: 2=in-O 3=main
      also: leietakeren plikter å vedlikeholde hagen og har rett til å bruke den.
      not: har rett til > er rett til @fixed-expression(ha_rett_til) / har riktig til @word-for-this-sense(rett,riktig) / har rett av @fixed-expression(ha_rett_til)
    rights-and-duties.2:
      say: S alle=all ansatte=employee+PLURAL | V er=be | C forpliktet=obliged>require@formal-duty-with(forpliktet_til) | L2 til=to | V2@infinitive-first å=INFINITIVE overholde=adhere | O2 laboratoriets=laboratory+DEFINITE+GENITIVE strenge=stringent sikkerhetsregler=safety+rule+PLURAL .
      not: til å overholde > til overholde @word-needed(å) / av å overholde @verb-takes-preposition(forpliktet,til) / til å overholder @verb-form-after(å,INFINITIVE)
    rights-and-duties.3:
      say: S kontrakten=contract+DEFINITE | V fastsetter=stipulate | L2 at=that-clause | S2 vi=we | V2 skal=must:skulle@formal-duty-with(skal) | V2b betale=pay | O2 hver=every faktura=invoice | T2 innen=within tretti=thirty dager=day+PLURAL .
      clauses: 2=O
      also: S V L2 S2 T2 V2 V2b O2
      not: skal betale > skal å betale @word-not-needed(å) / skal betalt @plain-verb-with(skal) / betale skal @second-verb-follows
    rights-and-duties.4:
      say: M som=as eneste=sole arving=beneficiary | V har=have | S du=you | O rett=right-entitlement@formal-right-with(ha_rett_til) | L2 til=to | V2@infinitive-first å=INFINITIVE motta=receive>accept eller=or avslå=refuse:avslå | O2 arven=inheritance+DEFINITE .
      clauses: 2=in-O
      also:
        - S V (M O-L2-V2-O2)
        - som eneste arving har du rett til å avslå eller motta arven.
    rights-and-duties.5:
      say: S enhver=every:enhver deltaker=participant | V har=have | O rett=right-entitlement@formal-right-with(ha_rett_til) til=to anonymitet=anonymity , | O2 som=RELATIVE | S2 forskerne=researcher+PLURAL+DEFINITE | V2 har=have | O2b plikt=duty@formal-duty-with(ha_plikt_til) | L3 til=to | V3@infinitive-first å=INFINITIVE beskytte=protect .
      clauses: 2=in-O 3=in-O2b
    remote-condition.1:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 en=one>any av=of partene=party-contract+PLURAL+DEFINITE | V2b unnlate=fail-to | V2c å=INFINITIVE oppfylle=fulfill | O2 sine=its:sin kontraktsmessige=contractual forpliktelser=obligation+PLURAL , | V opphører=end-verb:opphøre | S avtalen=agreement+DEFINITE | T umiddelbart=immediately:umiddelbart .
      also: S V T , V2 S2 V2b V2c O2
      not: opphører avtalen > avtalen opphører @verb-first-after-clause / opphøre avtalen / opphørt avtalen @form-needed(PRESENT)
    remote-condition.2:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 du=you | V2b unnlate=fail-to | V2c å=INFINITIVE tilbakebetale=repay:tilbakebetale | O2 lånet=loan+DEFINITE | T2 i_tide=on-time , | V påløper=accrue | S [ det=PLACEHOLDER ] | Sb@existing-thing-after-verb ytterligere=additional renter=interest-money+PLURAL .
      also: Sb V , V2 S2 V2b V2c O2 T2 ~S
      not: skulle du unnlate > du skulle unnlate @verb-first-in-condition / skulle du unnlatt @plain-verb-with(skulle) / skulle du å unnlate @word-not-needed(å)
    remote-condition.3:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>case@remote-condition-with(skulle) | S2 det=PLACEHOLDER | M2 mot_formodning=unlikely:mot_formodning@fixed-expression(mot_formodning) | V2b oppstå=arise | S2b@existing-thing-after-verb [ en=INDEFINITE ] tvist=dispute , | V skal=FUTURE | S en=INDEFINITE uavhengig=independent ekspert=expert | Vb megle=mediate .
      also:
        - V2 S2b M2 V2b , V S Vb ~S2
        - S V Vb , V2 S2 M2 V2b S2b
        - V2 M2 S2b V2b , V S Vb ~S2
    remote-condition.4:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 det=PLACEHOLDER | V2b oppstå=arise | S2b@existing-thing-after-verb tvil=doubt-noun om=about maleriets=painting+DEFINITE+GENITIVE ekthet=authenticity , | V refunderer=refund-verb | S vi=we | O hele=whole kjøpesummen=price:en_kjøpesum+DEFINITE .
      also:
        - V2 S2b V2b , V S O ~S2
        - S V O , V2 S2 V2b S2b
      not: refunderer vi > vi refunderer @verb-first-after-clause / refundere vi @form-needed(PRESENT) / refunderer oss @subject-case(SUBJECT)
    remote-condition.5:
      say: L2 dersom=if:dersom | S2 kjøperne=buyer+PLURAL+DEFINITE | V2 skulle=CONDITIONAL@remote-condition-with(skulle) | V2b trekke=withdraw seg=REFLEXIVE | P2 fra=from handelen=sale:en_handel+DEFINITE , | V ville=CONDITIONAL | S de=they | M ugjenkallelig=irrevocably | Vb tape=forfeit | O depositumet=deposit+DEFINITE .
      also:
        - L2 S2 V2 V2b P2 , V S Vb O M
        - V2 S2 V2b P2 , V S (M Vb-O) ~L2
        - kjøperne ville ugjenkallelig tape depositumet dersom de skulle trekke seg fra handelen.
        - dersom de skulle trekke seg fra handelen, ville kjøperne ugjenkallelig tape depositumet.
        - kjøperne ville tape depositumet ugjenkallelig dersom de skulle trekke seg fra handelen.
    story.1:
      say: L2 før=before | S2 herr_Silva=mr-silva | V2 overlot=leave-behind:overlate+PAST | O2 katten=cat+DEFINITE | R2 til=to Mia=mia , | V rakte=hand-verb+PAST | S han=he | R henne=she+OBJECT | O en=INDEFINITE detaljert=detailed kontrakt=contract .
    story.2:
      say: S katten=cat+DEFINITE | V har=have>be | O rett=right-entitlement>entitled | M til=to sofaen=sofa+DEFINITE , | L2 og=and | S2 du=you | V2 plikter=be:plikte+obliged | V2b å=INFINITIVE servere=serve | O2 frokost=breakfast | T2 klokken=oclock fem=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if | S2 du=you | V2b unnlate=fail-to | V2c å=INFINITIVE våkne=wake-up , | V vil=FUTURE | S katten=cat+DEFINITE | Vb fremsette=express:fremsette | O sin=its:sin klage=grievance | M uten=without opphold=delay:et_opphold .
    story.4:
      say: S Mia=mia | V adlød=obey+PAST | M samvittighetsfullt=diligently:samvittighetsfullt , | L2 og=and | T2 i=for-duration en=INDEFINITE hel=whole uke=week | V2 kom=come+PAST>be | S2 hun=she | T2b aldri=never | T2c for_sent=late:for_sent .
      clauses: 2=main
    story.5:
      say: L2 da=when-link:da | S2 herr_Silva=mr-silva | V2 kom_tilbake=return+PAST , | V tryglet=beg+PAST | S hennes=her forbløffede=astonished kunder=client+PLURAL | O ham=he+OBJECT | L3 om=about | V3@infinitive-first å=INFINITIVE forlenge=prolong | O3 kontrakten=contract+DEFINITE .
      clauses: 3=Ob
  questions:
    - Hva var Mia forpliktet til ifølge kontrakten? | Å servere frokost klokken fem. | Å vanne hagen. | Å ringe hver kveld.
    - Hvorfor ville kundene at kontrakten skulle forlenges? | Mia var endelig punktlig. | Mia hadde satt ned prisene. | De likte å leke med katten.

research:
  title: Forskning
  patterns:
    to-what-extent:
      name: Si i hvilken grad noe stemmer
      shape:
        - S V i hvilken grad S V O
        - S V C i den grad S V
      notes: extent-with(i_hvilken_grad) extent-with(i_den_grad) indirect-question-order
    denying-an-inference:
      name: Avvise en forhastet slutning
      shape:
        - at S V O , betyr ikke at S V …
        - det følger ikke av dette at S V …
      notes: deny-inference-with(betyr_ikke_at) that-clause-with(at)
  sentences:
    to-what-extent.1:
      say: S studien=study-noun+DEFINITE | V undersøker=examine | M2@opener-first(i_hvilken_grad) i=in>to hvilken=which grad=extent@extent-with(i_hvilken_grad) | S2 mangel=lack-noun på=on>of søvn=sleep-noun | V2 påvirker=affect | O2 kognitive=cognitive+PLURAL evner=ability+PLURAL .
      clauses: 2=O
      not: i hvilken grad > i hvilket grad @word-agrees-with(hvilken,grad) / på hvilken grad / i hvilken graden @fixed-expression(i_hvilken_grad)
    to-what-extent.2:
      say: S vi=we | V vet=know | T ennå=yet | X ikke=not | M2@opener-first(i_hvilken_grad) i=in>to hvilken=which grad=extent@extent-with(i_hvilken_grad) | S2 støy=noise:en_støy | V2 hindrer=hinder | O2 kommunikasjonen=communication+DEFINITE mellom=between hvaler=whale+PLURAL .
      clauses: 2=O
      also:
        - (S V X T / T V S X) M2 S2 V2 O2
        - M2 S2 V2 O2 , V S (T X)
      not: støy hindrer > hindrer støy @indirect-question-order / støy hindre @form-needed(PRESENT) / gjør støy hindrer @word-not-needed(gjør)
    to-what-extent.3:
      say: S en=INDEFINITE hypotese=hypothesis | V er=be | X bare=only | C nyttig=useful | L2 i=in>to den=that grad=extent@extent-with(i_den_grad) | S2 den=it:den | V2 kan=can | V2b testes=test-verb+PASSIVE .
      also:
        - S V C X L2 S2 V2 V2b
        - X L2 S2 V2 V2b , V S C
        - bare i den grad en hypotese kan testes, er den nyttig.
    to-what-extent.4:
      say: S jeg=i | V hadde=PAST_PERFECT | Vb undervurdert=underestimate+PARTICIPLE | M2@opener-first(i_hvor_stor_grad) i=in>to hvor=how:hvor stor=great-degree grad=degree@extent-with(i_hvor_stor_grad) | S2 mine=my+PLURAL [ egne=own+PLURAL ] fordommer=preconception+PLURAL | V2 kunne=can+PAST | V2b forvrenge=skew | O2 resultatene=result+PLURAL+DEFINITE .
      clauses: 2=O
      also: M2 S2 V2 V2b O2 , V S Vb
    to-what-extent.5:
      say: M i=in>to hvilken=which grad=extent@extent-with(i_hvilken_grad) | V avhenger=depend | S nøyaktigheten=accuracy+DEFINITE i=in>of varslene=forecast:et_varsel+PLURAL+DEFINITE dine=your | O av=of>on@verb-takes-preposition(avhenge,av) lokale=local+PLURAL meteorologiske=meteorological+PLURAL data=data ?
      not: i hvilken grad > i hvilke grad @word-agrees-with(hvilken,grad) / hvilken grad @word-needed(i) / i hvordan grad @word-for-this-sense(hvilken,hvordan)
    denying-an-inference.1:
      say: S en=INDEFINITE sammenheng=correlation mellom=between to=two ting=thing+PLURAL | V betyr=mean@deny-inference-with(betyr_ikke_at) | X ikke=not | L2 at=that-clause | S2 den=DEFINITE ene=one+DEFINITE | V2 forårsaker=cause | O2 den=DEFINITE andre=other .
      clauses: 2=O
      not: betyr ikke at > mener ikke at @word-for-this-sense(betyr,mener) / ikke betyr at @negation-after-verb / betyr ikke som @word-for-this-sense(at,som)
    denying-an-inference.2:
      say: L2 at=that-clause>because | S2 en=INDEFINITE fremragende=eminent professor=professor | V2 støtter=support | O2 en=INDEFINITE teori=theory , | V betyr=mean@deny-inference-with(betyr_ikke_at) | X ikke=not | L3 at=that-clause | S3 den=it:den | V3 er=be | C3 riktig=correct .
      clauses: 2=S 3=O
      not: betyr ikke > ikke betyr @verb-first-after-clause / bety ikke @form-needed(PRESENT) / mener ikke @word-for-this-sense(betyr,mener)
    denying-an-inference.3:
      say: S endringen=change-noun+DEFINITE | V er=be | C nesten=almost umerkelig=imperceptible , | L2 men=but | S2 det=PLACEHOLDER | V2 følger=follow-logically@deny-inference-with(det_følger_ikke) | X2 ikke=not | M2 av=of dette=this | L3 at=that-clause | S3 vi=we | V3 kan=can | V3b ignorere=ignore | O3 den=it:den .
      clauses: 2=main 3=S2b
      also:
        - S V C , L2 S2 V2 X2 L3 S3 V3 V3b O3 ~M2
        - S V C , L2 M2 V2 S2 X2 L3 S3 V3 V3b O3
        - S V C , L2 M2 V2 X2 L3 S3 V3 V3b O3 ~S2
    denying-an-inference.4:
      say: L2 at=that-clause | S2 disse=this+PLURAL gjenstandene=object+PLURAL+DEFINITE>artifact | V2 er=be>PASSIVE | V2b funnet=find+PARTICIPLE | P2 her=here , | V beviser=prove@deny-inference-with(beviser_ikke_at) | X ikke=not | L3 at=that-clause | S3 de=they | V3 ble=become+PAST>PASSIVE | V3b laget=make+PARTICIPLE | P3 her=here .
      clauses: 2=S 3=O
      also: at disse gjenstandene ble funnet her, beviser ikke at de er laget her.
      not: at disse > disse @word-needed(at) / å disse @word-for-this-sense(at,å) / som disse @word-for-this-sense(at,som)
    denying-an-inference.5:
      say: M ut_fra=from:ut_fra så=so-degree>such tynne=meager:tynn+PLURAL bevis=evidence+PLURAL | V kan=can | S man=one-general | X ikke=not | Vb konkludere=conclude@deny-inference-with(ikke_konkludere_med_at) | L2 [ med=with ] at=that-clause | S2 dette=this+NEUTER tilsetningsstoffet=food-additive+DEFINITE | V2 er=be | C2 ufarlig=harmless .
      clauses: 2=O
      also: S V (X (M Vb) / M X Vb) L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V målte=measure+PAST | M2@opener-first(i_hvilken_grad) i=in>to hvilken=which grad=extent | S2 farger=color+PLURAL | V2 påvirker=influence-verb | O2 bienes=bee+PLURAL+GENITIVE atferd=behavior:en_atferd .
      clauses: 2=O
    story.2:
      say: S resultatene=result+PLURAL+DEFINITE | V virket=seem+PAST | C utvetydige=unequivocal+PLURAL , | L2 siden=because:siden | S2 nesten=almost alle=all>every biene=bee+PLURAL+DEFINITE | V2 fløy=fly+PAST | P2 til=to de=DEFINITE+PLURAL blå=blue blomstene=flower+PLURAL+DEFINITE ved=at>next-to Saras=sara+GENITIVE gjerde=fence .
    story.3:
      say: L2 at=that-clause | S2 de=they | V2 samles=gather | P2 der=there , | V beviser=prove | X ikke=not | L3 at=that-clause | S3 de=they | V3 foretrekker=prefer | O3 blått=blue+NEUTER .
      clauses: 2=S 3=O
    story.4:
      say: S det=PLACEHOLDER | V viste_seg=turn-out+PAST | L2 at=that-clause | S2 Saras=sara+GENITIVE lille=small datter=daughter | V2 hadde=PAST_PERFECT | V2b servert=serve+PARTICIPLE | R2 biene=bee+PLURAL+DEFINITE | O2 sukkervann=sugar+water | M2 i_smug=surreptitiously .
      clauses: 2=Sb
    story.5:
      say: S Nina=nina | V reviderte=revise+PAST | O metodikken=methodology+DEFINITE | L2 og=and | V2 takket=thank+PAST | O2 sin=her:sin yngste=young+SUPERLATIVE kollega=colleague | P2 i=in den=DEFINITE publiserte=publish:publisere+PARTICIPLE artikkelen=article+DEFINITE .
      clauses: 2=main
  questions:
    - Hvorfor samlet biene seg ved gjerdet? | Et barn ga dem sukkervann. | De foretrakk blå blomster. | Det var vindstille der.
    - Hvem takket Nina i artikkelen? | Saras datter. | Professoren sin. | Herr Silva.

diplomacy:
  title: Diplomati
  patterns:
    softened-disagreement:
      name: Si seg forsiktig uenig
      shape:
        - jeg lurer på om S ikke V C
        - jeg er ikke sikker på at S V
        - S V kanskje … , men S V …
      notes: soften-with(lurer_på_om) soften-with(kanskje) indirect-question-order
    tactful-refusal:
      name: Si nei på en taktfull måte
      shape:
        - S må dessverre Vb
        - S skulle gjerne ha Vb O , men S V …
        - S vil helst ikke Vb
      notes: tactful-refusal-with(dessverre) tactful-refusal-with(skulle_gjerne) soften-with(helst_ikke)
  sentences:
    softened-disagreement.1:
      say: X@comment-first med_all_respekt=with-all-due-respect , | S jeg=i | V lurer=wonder@soften-with(lurer_på_om) på=wonder+PART | L2 om=whether | S2 denne=this taktikken=tactic+DEFINITE | V2 kan=may | V2b virke=work-function>be | M2 litt=a-little>somewhat mot_sin_hensikt=counterproductive:mot_sin_hensikt .
      clauses: 2=O
      also:
        - S V L2 S2 V2 V2b M2 , X
        - med all respekt lurer jeg på om denne taktikken kan virke litt mot sin hensikt.
        - jeg lurer, med all respekt, på om denne taktikken kan virke litt mot sin hensikt.
      not: om denne taktikken kan > hvis denne taktikken kan @word-for-this-sense(om,hvis) / om kan denne taktikken @indirect-question-order / at denne taktikken kan @indirect-question-with(om)
    softened-disagreement.2:
      say: S jeg=i | V forstår=understand | O frustrasjonen=frustration+DEFINITE din=your , | L2 men=but | S2 [ jeg=i ] | V2 er=be | X2 ikke=not | C2 sikker=certain@soften-with(ikke_sikker_på) | L3 på=on at=that-clause | S3 han=he | V3 handlet=act:handle+PAST | M3 av=of>because-of ondskap=malice .
      clauses: 2=main 3=O2
      not: er ikke sikker på > ikke er sikker på @negation-after-verb / er ikke sikkert på @adjective-agrees / er ikke sikker til @verb-takes-preposition(sikker,på)
    softened-disagreement.3:
      say: S du=you | V kan=may | X [ godt=well>quite-possibly@soften-with(kan_godt) ] | Vb ha=have>be | O rett=right-person , | L2 men=but | V2 ville=CONDITIONAL | X2 ikke=not | S2 en=INDEFINITE mer=more forsonlig=conciliatory tone=tone | V2b hjelpe=help | O2 [ oss=we+OBJECT ] | M2 mer=more ?
      clauses: 2=main
      also: S V X Vb O , L2 V2 S2 X2 V2b O2 M2
    softened-disagreement.4:
      say: S vi=we | V ser=see | M litt=slightly@soften-with(litt) annerledes=differently | O på=on saken=matter+DEFINITE , | L2 ettersom=because:ettersom | S2 lønnsomhet=profitability | X2 ikke=not | V2 er=be | C2 vårt=our+NEUTER eneste=sole hensyn=concern .
      also:
        - S V O M , L2 S2 X2 V2 C2
        - L2 S2 X2 V2 C2 , V S (M O)
    softened-disagreement.5:
      say: S jeg=i | V tar=take>be | X kanskje=perhaps@soften-with(kanskje) | C feil=mistaken , | L2 men=but | S2 disse=this+PLURAL tallene=figure-number+PLURAL+DEFINITE | V2 synes=seem:synes | X2 ikke=not | V2b å=INFINITIVE underbygge=substantiate | O2 påstanden=claim-noun+DEFINITE din=your .
      clauses: 2=main
      also: X (V S) C , L2 S2 V2 X2 V2b O2
      not: synes ikke å underbygge > ikke synes å underbygge @negation-after-verb / synes ikke at underbygge @word-for-this-sense(å,at) / synes ikke å underbygd @verb-form-after(å,INFINITIVE)
    tactful-refusal.1:
      say: L2 selv_om=although | S2 jeg=i | V2 setter_pris_på=appreciate | O2 ditt=your+NEUTER sjenerøse=generous tilbud=proposition , | V må=must | S jeg=i | X dessverre=unfortunately>regret@tactful-refusal-with(dessverre) | Vb takke=thank>decline nei=no .
      also:
        - (S V X / X V S) Vb , L2 S2 V2 O2
      not: må jeg dessverre takke > jeg må dessverre takke @verb-first-after-clause / må jeg dessverre å takke @word-not-needed(å) / må jeg dessverre takket @plain-verb-with(må)
    tactful-refusal.2:
      say: S vi=we | V beklager=regret:beklage | L2 at=that-clause | S2 vi=we | X2 ikke=not | V2 har=have>be | O2 anledning=possibility:en_anledning>able@tactful-refusal-with(ikke_ha_anledning_til) | L3 til=to | V3@infinitive-first å=INFINITIVE støtte=support>subsidize | O3 festivalen=festival+DEFINITE deres=your:deres | T3 i_år=this+year:i_år .
      clauses: 2=O 3=in-O2
      also: vi beklager at vi i år ikke har anledning til å støtte festivalen deres.
    tactful-refusal.3:
      say: S jeg=i | V er=be | C rørt=touched | M over=over>by tilliten=trust-noun+DEFINITE [ deres=your:deres ] , | L2 men=but | S2 jeg=i | V2 vil=want | X2 helst=gladly+SUPERLATIVE>prefer@soften-with(helst_ikke) | X2b ikke=not | V2b opptre=act | C2 som=as mellommann=intermediary .
      clauses: 2=main
      also:
        - S V C M , L2 V2 X2 X2b V2b C2 ~S2
        - S V C M , L2 X2 V2 S2 X2b V2b C2
      not: vil helst ikke > helst ikke vil @verb-second / vil helst ikke å @word-not-needed(å) / vil best ikke @word-for-this-sense(helst,best)
    tactful-refusal.4:
      say: S jeg=i | V skulle=CONDITIONAL@tactful-refusal-with(skulle_gjerne) | X gjerne=gladly | Vb [ ha=PERFECT ] redigert=edit+PARTICIPLE | O antologien=anthology+DEFINITE , | L2 men=but | S2 timeplanen=schedule+DEFINITE [ min=my ] | V2 er=be | X2 dessverre=unfortunately | C2 full=full .
      clauses: 2=main
      also: S V X Vb O , L2 (X2 V2 S2 C2 / S2 V2 C2 , X2)
      not: skulle gjerne ha > gjerne skulle ha @verb-second / skulle gjerne har @plain-verb-with(skulle) / skulle glad ha @word-for-this-sense(gjerne,glad)
    tactful-refusal.5:
      say: L2 selv_om=although | S2 vi=we | X2 ikke=not | V2 er=be | C2 fremmede=averse:fremmed_for+PLURAL | M2 for=for>to [ et=INDEFINITE ] fremtidig=future-adj samarbeid=collaboration , | V kan=can | S vi=we | X dessverre=unfortunately@tactful-refusal-with(dessverre) | Xb ikke=not | Vb godta=accept | O disse=this+PLURAL vilkårene=terms+DEFINITE .
      also: (S V X / X V S) Xb Vb O , L2 S2 X2 V2 C2 M2
    story.1:
      say: S Omar=omar , | S2 som=RELATIVE | V2 anså=consider-regard+PAST | O2 seg=REFLEXIVE selv=self | C2 som=as en=INDEFINITE gitarvirtuos=guitar+virtuoso , | V tilbød_seg=offer+PAST | Vb å=INFINITIVE spille=play-music | P i=in Toms=tom+GENITIVE restaurant=restaurant | T hver=every kveld=evening .
      clauses: 2=in-S
    story.2:
      say: L2 selv_om=although | S2 jeg=i | V2 verdsetter=value-verb | O2 tilbudet=offer-noun+DEFINITE ditt=your , | V kan=can | S jeg=i | X ikke=not | Vb frata=deprive | R familien=family+DEFINITE | O ditt=your selskap=companionship:et_selskap .
    story.3:
      say: S det=that | V er=be | C omtenksomt=thoughtful+NEUTER av=of deg=you+OBJECT , | L2 men=but | S2 du=you | V2 overvurderer=overestimate | X2 kanskje=perhaps | O2 offeret=sacrifice+DEFINITE vårt=our | M2 en_smule=slightly:en_smule .
      clauses: 2=main
    story.4:
      say: T til_slutt=eventually>finally | V tilsto=confess+PAST | S Tom=tom | L2 at=that-clause | S2 Omars=omar+GENITIVE vemodige=melancholy sanger=song+PLURAL | T2 en_gang=once-formerly>once | V2 hadde=PAST_PERFECT | V2b fått=get+PARTICIPLE>CAUSATIVE | O2 to=two kunder=customer+PLURAL | L3 til=to | V3@infinitive-first å=INFINITIVE gråte=cry .
      clauses: 2=O 3=O2b
    story.5:
      say: T nå=now | V spiller=play-music | S Omar=omar | Tb bare=only ved=at stengetid=closing-time , | L2 og=and | S2 gjestene=guest+PLURAL+DEFINITE | V2 forsvinner=disappear>disperse | T2 i_løpet_av=within:i_løpet_av få=few minutter=minute+PLURAL .
      clauses: 2=main
  questions:
    - Hvorfor sa Tom først nei? | Omars sanger hadde fått kunder til å gråte. | Omar ville ha for mye betalt. | Restauranten var for liten.
    - Når spiller Omar nå? | Ved stengetid. | I lunsjen. | Bare i bursdager.

literature:
  title: Litteratur
  patterns:
    setting-a-scene:
      name: Male frem en scene
      shape:
        - P sto S
        - P V S , mens S V P
      notes: place-first subject-after-verb-second verb-before-new-subject
      forms:
        - å stå → sto
        - å ligge → lå
        - å sitte → satt
    foreshadowing:
      name: Antyde det som skal komme
      shape:
        - T skulle S Vb O
        - lite visste S at S skulle Vb O
      notes: foreshadow-with(skulle) literary-form(lite_visste)
  sentences:
    setting-a-scene.1:
      say: S innsjøen=lake+DEFINITE | V glitret=shimmer+PAST | P i=in måneskinnet=moonlight+DEFINITE , | L2 og=and | S2 en=INDEFINITE fjern=distant klokke=bell | V2 klang=echo-verb:klinge+PAST@literary-form(klang) | P2 gjennom=through dalen=valley+DEFINITE .
      clauses: 2=main
      also:
        - (S V P / P V S) , L2 (S2 V2 P2 / P2 V2 S2)
        - S2 V2 P2 , L2 S V P
    setting-a-scene.2:
      say: P i=in>at enden=end:en_ende+DEFINITE av=of frukthagen=orchard+DEFINITE | V sto=stand+PAST@verb-before-new-subject | S et=INDEFINITE nøkternt=austere+NEUTER hus=house med=with [ en=INDEFINITE ] vaklevoren=rickety tretrapp=wooden+staircase .
      also: S V P
      not: sto et nøkternt hus > et nøkternt hus sto @subject-after-verb-second / stilte et nøkternt hus @transitive-pair(stå,stille) / stått et nøkternt hus @form-needed(PAST)
    setting-a-scene.3:
      say: P ute=outside-adv | V blåste=blow+PAST | S det=PLACEHOLDER | O kuling=gale , | L2 og=and>while | P2 inne=inside-adv | V2 krøp=huddle+PAST | S2 de=DEFINITE+PLURAL reisende=traveler+PLURAL | V2b sammen=together>huddle | P2b rundt=around et=INDEFINITE blafrende=flicker+PARTICIPLE stearinlys=candle .
      clauses: 2=main
      also: (P V S O / S V O P) , L2 (P2 V2 S2 V2b P2b / S2 V2 V2b (P2 P2b))
      not: ute blåste det > ute det blåste @subject-after-verb-second / ut blåste det @word-for-this-sense(ute,ut) / ute blåst det @form-needed(PAST)
    setting-a-scene.4:
      say: P høyt=high-adv>high over=over den=DEFINITE sovende=sleep+PARTICIPLE byen=town+DEFINITE | V satt=perch+PAST@verb-before-new-subject | S en=INDEFINITE enslig=solitary ugle=owl | Pb på=on en=INDEFINITE utsmykket=ornate jernbalkong=iron+balcony .
      also:
        - (S V (P Pb) / (P Pb) V S)
        - Pb V S P
      not: satt > satte @transitive-pair(sitte,sette) / sittet / sitte @form-needed(PAST)
    setting-a-scene.5:
      say: S tidevannet=tide+DEFINITE | V trakk=pull+PAST>ebb seg=REFLEXIVE tilbake=back , | L2 og=and | S2 den=DEFINITE tomme=empty havnen=harbor+DEFINITE | V2 luktet=smell+PAST | O2 [ av=of ] salt=salt .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V
    foreshadowing.1:
      say: M@emphasis-first lite=little-amount>not@literary-form(lite_visste) | V visste=know+PAST | S hun=she | L2 at=that-clause | S2 denne=this bagatellen=trifle+DEFINITE | V2 skulle=FUTURE+PAST@foreshadow-with(skulle) | V2b endre=change | O2 [ hele=whole ] hennes=her livsløp=life+course-direction:et_livsløp .
      clauses: 2=O
      not: lite visste hun > lite hun visste @subject-after-verb-second / litt visste hun @word-for-this-sense(lite,litt) / liten visste hun @fixed-expression(lite_visste)
    foreshadowing.2:
      say: T mange=many år=year+PLURAL senere=later | V skulle=FUTURE+PAST@foreshadow-with(skulle) | S han=he | Vb huske=remember | O hennes=her uutgrunnelige=inscrutable smil=smile-noun | L2 og=and | T2 endelig=finally | V2@verb-before-clause forstå=understand | O3@opener-first(hva) hva=what | S3 det=it>its | V3 betydde=mean+PAST>meaning .
      clauses: 2=main 3=O2
      also: S V (T Vb-O) L2 T2 V2 O3 S3 V3
      not: skulle han huske > han skulle huske @subject-after-verb-second / skulle han husker @plain-verb-with(skulle) / skulle han å huske @word-not-needed(å)
    foreshadowing.3:
      say: S ingen=nobody av=of oss=we+OBJECT | V ante=suspect:ane+PAST | T den_gangen=at-that-time | L2 at=that-clause | S2 det=DEFINITE milde=gentle regnet=rain+DEFINITE | V2 varslet=herald+PAST@foreshadow-with(varslet) | O2 århundrets=century+DEFINITE+GENITIVE flom=flood .
      clauses: 2=O
      also:
        - T V S L2 S2 V2 O2
        - L2 S2 V2 O2 , V S T
    foreshadowing.4:
      say: S det=it | V skulle=FUTURE+PAST@foreshadow-with(skulle) | Vb bli=become>be | C deres=their siste=last sommer=summer sammen=together | T før=before splittelsen=rift+DEFINITE mellom=between familiene=family+PLURAL+DEFINITE .
      also: det ble deres siste sommer sammen før splittelsen mellom familiene.
      not: skulle bli > skulle ble / skulle blir @plain-verb-with(skulle) / skulle å bli @word-not-needed(å)
    foreshadowing.5:
      say: S tiden=time+DEFINITE | V skulle=FUTURE+PAST@foreshadow-with(skulle) | T til_slutt=eventually | Vb gi=give>vindicate | R meg=i+OBJECT | O rett=right-person>vindicate , | L2 men=but | T2 den=that kvelden=evening+DEFINITE | V2 ble=become+PAST>PASSIVE | S2 advarselen=warning+DEFINITE min=my | V2b møtt=meet+PARTICIPLE>receive | M2 med=with hån=derision .
      clauses: 2=main
      also:
        - (S V (T Vb-R-O) / T V S Vb R O) , L2 (T2 V2 S2 V2b M2 / S2 V2 V2b M2 T2)
        - (S V T / T V S) Vb R O , L2 S2 V2 T2 V2b M2
    story.1:
      say: S tåken=fog+DEFINITE | V lå=lie+PAST | P over=over elven=river+DEFINITE , | L2 og=and | S2 en=INDEFINITE ensom=lonely>forlorn skikkelse=figure-person | V2 satt=sit+PAST | V2b og=and ventet=wait+PAST | O2 på=on>for siste=last buss=bus .
      clauses: 2=main
    story.2:
      say: S det=it | V var=be+PAST | C Leo=leo , | S2 som=RELATIVE | V2 grublet=brood+PAST | O2 over=over>about romanen=novel+DEFINITE | S3 ni=nine forlag=publisher+PLURAL | T3 allerede=already | V3 hadde=PAST_PERFECT | V3b refusert=reject:refusere+PARTICIPLE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S han=he | V lot=let+PAST>leave-behind | O manuskriptet=manuscript+DEFINITE | Vb ligge=lie>leave-behind | P på=on benken=bench+DEFINITE , | L2 uten=without>not | V2@infinitive-first å=INFINITIVE ane=know:ane | L3 at=that-clause | S3 det=it | V3 skulle=FUTURE+PAST | V3b komme_tilbake=return | T3 innen=within en=INDEFINITE uke=week .
      clauses: 3=O2
    story.4:
      say: S bussjåføren=bus+driver+DEFINITE | V fant=find+PAST | O det=it , | V2 leste=read+PAST | O2 det=it | T2 i_løpet_av_natten=overnight:i_løpet_av_natten | L3 og=and | V3 ga=give+PAST>hand-verb | O3 det=it | R3 til=to datteren=daughter+DEFINITE sin=his:sin , | S4 som=RELATIVE | V4 var=be+PAST | C4 redaktør=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S det=it | V kom_tilbake=return+PAST | M med=with en=INDEFINITE kontrakt=contract og=and en=INDEFINITE lapp=note fra=from sjåføren=driver+DEFINITE , | S2 som=RELATIVE | V2 krevde=demand+PAST | O2 en=INDEFINITE oppfølger=sequel .
      clauses: 2=in-M
  questions:
    - Hvor la Leo igjen manuskriptet? | På en benk. | På bussen. | På biblioteket.
    - Hvem var redaktøren? | Sjåførens datter. | Sjåførens kone. | En venn av Mia.

layers:
  title: Lag på lag
  patterns:
    nested-clauses:
      name: Legge én tanke inn i en annen
      shape: S V at S som V O , V …
      notes: nested-clauses that-clause-with(at) relative-with(som)
    the-aside:
      name: Skyte inn en sidebemerkning
      shape:
        - S V , det må sies , …
        - S , som forresten V O , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S jeg=i | V mistenker=suspect | L2 [ at=that-clause ] | S2 mannen=man+DEFINITE | S3 som=RELATIVE@nested-clauses | V3 solgte=sell+PAST | R3 oss=we+OBJECT | O3 denne=this antikke=antique klokken=clock+DEFINITE , | V2 diktet_opp=fabricate+PAST | O2 hele=whole historien=story+DEFINITE om=about>of dens=its opprinnelse=origin .
      clauses: 2=O 3=in-S2
      not: at mannen som solgte > som mannen at solgte @word-for-this-sense(at,som) / at mannen hvem solgte @word-for-this-sense(som,hvem) / at mannen som han solgte @word-not-needed(han)
    nested-clauses.2:
      say: S kuratoren=curator+DEFINITE | V innrømmet=admit+PAST | L2 [ at=that-clause ] | S2 vasen=vase+DEFINITE | O3 [ som=RELATIVE@nested-clauses ] | S3 museet=museum+DEFINITE | V3 hadde=PAST_PERFECT | V3b kjøpt=buy+PARTICIPLE , | V2 var=be+PAST | C2 en=INDEFINITE kopi=copy-imitation .
      clauses: 2=O 3=in-S2
      not: museet hadde kjøpt > hadde museet kjøpt @subject-before-verb / museet kjøpt hadde @second-verb-follows / museet hadde kjøpt den @word-not-needed(den)
    nested-clauses.3:
      say: V vet=know | S du=you | L2 om=whether | S2 sjåførene=driver+PLURAL+DEFINITE av=of lastebilene=truck+PLURAL+DEFINITE | S3 som=RELATIVE@nested-clauses | V3 kolliderte=collide+PAST | T3 i_går=yesterday , | T2 fortsatt=still | V2 er=be | P2 på=on>in sykehuset=hospital+DEFINITE ?
      clauses: 2=O 3=in-S2
      also:
        - V S L2 S2 S3 V3 T3 , V2 P2 T2
        - V S L2 S2 S3 T3 V3 , T2 V2 P2
    nested-clauses.4:
      say: S jeg=i | V er=be | C glad=glad | L2 [ for=for at=that-clause ] | S2 kapittelet=chapter+DEFINITE | O3 [ som=RELATIVE@nested-clauses ] | S3 redaktøren=editor+DEFINITE [ min=my ] | V3 anså=consider-regard+PAST | C3 som=as overflødig=superfluous , | V2 ble=become+PAST | C2 lesernes=reader+PLURAL+GENITIVE favoritt=favorite .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S leger=doctor+PLURAL | V advarer=warn | L2 om=about at=that-clause | S2 folk=people | S3 som=RELATIVE@nested-clauses | V3 sover=sleep | M3 for=too lite=little-amount , | V2 er=be | C2 mer=more utsatt=prone | M2 for=for>to infeksjoner=infection+PLURAL .
      clauses: 2=O 3=in-S2
      not: som sover for lite > sover for lite @word-needed(som) / som sove for lite @form-needed(PRESENT) / hvem sover for lite @word-for-this-sense(som,hvem)
    the-aside.1:
      say: S beslutningen=decision+DEFINITE | V ble=become+PAST>PASSIVE , | X@aside-after-phrase det=it må=must@extra-information sies=say+PASSIVE , | Vb tatt=take+PARTICIPLE>make | M for=too fort=quickly og=and uten=without [ noen=any ] høring=consultation .
      also:
        - (S , X , V Vb M / S V Vb M , X / X , S V Vb M / S V Vb , X , M)
        - beslutningen ble, det må sies, tatt uten noen høring og for fort.
      not: må sies > må si / må sagt @passive-with(-s) / må å sies @word-not-needed(å)
    the-aside.2:
      say: S storebroren=older-brother+DEFINITE min=my , | S2 som=RELATIVE | X2@adverb-before-verb forresten=incidentally@extra-information | V2 avskyr=abhor | O2 lange=long+PLURAL taler=speech+PLURAL , | V snakket=speak+PAST | T [ i=for-duration ] nesten=almost to=two timer=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 X2 , V T
        - storebroren min, som forresten avskyr lange taler, snakket nesten i to timer.
      not: som forresten avskyr > som avskyr forresten @adverb-before-verb / hvem forresten avskyr @word-for-this-sense(som,hvem) / forresten avskyr @word-needed(som)
    the-aside.3:
      say: S fjellveien=mountain+road+DEFINITE | V er=be , | L2 som=as@extra-information | S2 du=you | X2@adverb-before-verb sikkert=probably:sikkert | V2 husker=remember , | C notorisk=notoriously lumsk=treacherous | T om=in:om vinteren=winter+DEFINITE .
      also: (S , L2 S2 X2 V2 , V C T / L2 S2 X2 V2 , V S C T / S V C T , L2 S2 X2 V2 / T V S , L2 S2 X2 V2 , C)
      not: som du sikkert husker > som husker du sikkert @subject-before-verb / hvordan du sikkert husker @word-for-this-sense(som,hvordan) / som du sikker husker @adverb-with(-t)
    the-aside.4:
      say: S hennes=her likhet=resemblance med=with>to moren=mother+DEFINITE | V er=be , | L2 og=and@extra-information | S2 jeg=i | V2 overdriver=exaggerate | X2 ikke=not , | C direkte=really:direkte nifs=uncanny .
      clauses: 2=main
      also: (S , L2 S2 V2 X2 , V C / S V C , L2 S2 V2 X2)
    the-aside.5:
      say: S metoden=method+DEFINITE vår=our , | L2 hvis=if@extra-information | S2 man=one-general | V2 kan=can | V2b kalle=call-name | O2 det=it | C2 en=INDEFINITE metode=method , | V@verb-second var=be+PAST | C ganske=rather tilfeldig=haphazard | T i_begynnelsen=at-first .
      also: (S , L2 S2 V2 V2b O2 C2 , V T C / T V S , L2 S2 V2 V2b O2 C2 , C / S V (C T) , L2 S2 V2 V2b O2 C2 / S V , L2 S2 V2 V2b O2 C2 , C T)
    story.1:
      say: S Leo=leo | V fryktet=fear-verb+PAST | L2 at=that-clause | S2 vennene=friend+PLURAL+DEFINITE | S3 som=RELATIVE | V3 hadde=PAST_PERFECT | V3b inspirert=inspire+PARTICIPLE | O3 romanfigurene=novel+character-story+PLURAL+DEFINITE hans=his , | V2 ville=FUTURE+PAST | V2b mislike=resent | O2 portrettene=portrait+PLURAL+DEFINITE sine=their:sin .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romanen=novel+DEFINITE | V beskrev=describe+PAST , | X@aside-after-phrase det=it må=must innrømmes=admit+PASSIVE , | O alle=all særhetene=idiosyncrasy+PLURAL+DEFINITE deres=their | M i_detalj=in-detail .
    story.3:
      say: M til=to hans=his bestyrtelse=consternation | V ba=ask-request+PAST | S fru_Novak=ms-novak , | Sb@aside-after-phrase modellen=model-original+DEFINITE for=for hans=his hovmodige=haughty dronning=queen , | L2 om=about | V2@infinitive-first å=INFINITIVE få=get møte=meet>see | O2 ham=he+OBJECT .
      clauses: 2=O
    story.4:
      say: S jeg=i | V synes=think:synes | L2 at=that-clause | S2 dronningen=queen+DEFINITE , | O3 som=RELATIVE | S3 alle=everyone | V3 kaller=call-name | C3 vanskelig=difficult , | V2 er=be | C2 din=your eneste=sole fornuftige=sensible figur=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T så=then | V rakte=hand-verb+PAST | S hun=she | R ham=he+OBJECT , | M uten=without et=INDEFINITE bebreidende=reproach:bebreidende ord=word , | O en=INDEFINITE liste=list med=with>of førti=forty stavefeil=spelling+mistake+PLURAL .
  questions:
    - Hva syntes fru Novak om dronningen? | Hun var fornuftig. | Hun var grusom. | Hun var kjedelig.
    - Hva ga hun Leo? | En liste med feil. | Et brev fra advokaten sin. | En bok han skulle signere.

near-misses:
  title: På nære nippet
  patterns:
    deciding-factor:
      name: Nevne det som ble avgjørende
      shape:
        - hadde det ikke vært for … , ville S ha Vb O
        - uten … ville S ha Vb O
      notes: were-it-not-with(hadde_det_ikke_vært_for) verb-first-in-condition unreal-result-with(ville)
    on-the-verge:
      name: Være like ved å skje
      shape:
        - S er på randen av …
        - S er på nippet til å V O
      notes: on-the-verge-with(på_randen_av) on-the-verge-with(på_nippet_til_å)
  sentences:
    deciding-factor.1:
      say: V2@verb-first-in-condition hadde=PAST_PERFECT@were-it-not-with(hadde_det_ikke_vært_for) | S2 det=PLACEHOLDER | X2 ikke=not | V2b vært=be+PARTICIPLE | M2 for=for det=DEFINITE årlige=annual tilskuddet=subsidy+DEFINITE , | V ville=CONDITIONAL | S teateret=theater+DEFINITE | Vb [ ha=PERFECT ] stengt=close:stenge+PARTICIPLE | T for_lenge_siden=long-ago .
      also:
        - V2 S2 X2 V2b M2 , V S T Vb
        - S V Vb T , V2 S2 X2 V2b M2
      not: hadde det ikke vært > det hadde ikke vært @verb-first-in-condition / har det ikke vært @unreal-past-with(hadde) / hadde ikke vært @word-needed(det)
    deciding-factor.2:
      say: V2@verb-first-in-condition hadde=PAST_PERFECT@were-it-not-with(hadde_det_ikke_vært_for) | S2 det=PLACEHOLDER | X2 ikke=not | V2b vært=be+PARTICIPLE | M2 for=for ditt=your+NEUTER kloke=wise råd=counsel , | V ville=CONDITIONAL | S jeg=i | Vb [ ha=PERFECT ] signert=sign+PARTICIPLE | O den=that kontrakten=contract+DEFINITE .
      also: S V Vb O , V2 S2 X2 V2b M2
      not: ville jeg > jeg ville @verb-first-after-clause / vil jeg @unreal-result-with(ville) / ville meg @subject-case(SUBJECT)
    deciding-factor.3:
      say: V2@verb-first-in-condition var=be+PAST@were-it-not-with(var_det_ikke_for) | S2 det=PLACEHOLDER | X2 ikke=not | M2 for=for det=DEFINITE daglige=daily slitet=drudgery+DEFINITE med=with>of oppvasken=dishes+DEFINITE , | V ville=CONDITIONAL | S jobben=job+DEFINITE min=my | Vb vært=be+PARTICIPLE | C perfekt=perfect .
      also: S V Vb C , V2 S2 X2 M2
    deciding-factor.4:
      say: M uten=without@were-it-not-with(uten) målvaktens=goalkeeper+DEFINITE+GENITIVE bemerkelsesverdige=remarkable smidighet=agility | V ville=CONDITIONAL | S vi=we | Vb [ ha=PERFECT ] tapt=lose-game+PARTICIPLE | O finalen=final-match+DEFINITE .
      also:
        - S V Vb O M
        - S V M Vb O
    deciding-factor.5:
      say: L2 hvis=if | S2 det=PLACEHOLDER | X2 ikke=not | V2 var=be+PAST@were-it-not-with(hvis_det_ikke_var_for) | M2 for=for sjenansen=timidity+DEFINITE [ hans=his ] , | V ville=CONDITIONAL | S alle=everyone | Vb visst=know+PARTICIPLE | O om=about hans=his anlegg=aptitude for=for musikk=music .
      also:
        - S V Vb O L2 S2 X2 V2 M2
        - V2 S2 X2 M2 , V S Vb O ~L2
        - L2 X2 S2 V2 M2 , V S Vb O
        - S V Vb O L2 X2 S2 V2 M2
      not: det ikke var > det var ikke @negation-before-verb-in-subclause / det ikke er @past-form-for-unreal / ikke var @word-needed(det)
    on-the-verge.1:
      say: S firmaet=company+DEFINITE | V var=be+PAST | C på=on randen=verge+DEFINITE@on-the-verge-with(på_randen_av) av=of sammenbrudd=collapse-noun | L2 da=when-link:da | S2 en=INDEFINITE filantrop=philanthropist | V2 betalte=pay+PAST | O2 gjelden=debt+DEFINITE .
      also: L2 S2 V2 O2 , V S C
      not: på randen av > på rand av / om randen av / på randen fra @fixed-expression(på_randen_av)
    on-the-verge.2:
      say: S disse=this+PLURAL elvene=river+PLURAL+DEFINITE | V myldret=teem+PAST | T en_gang=once-formerly>formerly | M av=of>with fisk=fish | S2 som=RELATIVE | T2 nå=now | V2 er=be | C2 på=on randen=verge+DEFINITE@on-the-verge-with(på_randen_av) av=of utryddelse=extinction .
      clauses: 2=in-M
      also: (S V T / T V S) M S2 (T2 V2-C2)
    on-the-verge.3:
      say: S jeg=i | V var=be+PAST | C på_nippet=on+verge:på_nippet@on-the-verge-with(på_nippet_til_å) | L2 til=to>of | V2@infinitive-first å=INFINITIVE irettesette=rebuke | O2 assistenten=assistant+DEFINITE [ min=my ] | L3 da=when-link:da | S3 jeg=i | V3 oppdaget=discover+PAST>notice | O3 min=my egen=own feil=mistake .
      also: L3 S3 V3 O3 , V S C L2 V2 O2
      not: til å irettesette > av å irettesette @fixed-expression(på_nippet_til) / til irettesette @word-needed(å) / til å irettesatte @verb-form-after(å,INFINITIVE)
    on-the-verge.4:
      say: T etter=after år=year+PLURAL med=with>of gjetninger=conjecture+PLURAL | V er=be | S forskerne=scientist+PLURAL+DEFINITE | C like_ved=near:like_ved>verge@on-the-verge-with(like_ved_å) | V2@infinitive-first å=INFINITIVE oppklare=unravel | O2 mysteriet=mystery+DEFINITE .
      also: S V (T C-V2-O2)
      not: like_ved å oppklare > like_ved oppklare @word-needed(å) / like_ved at oppklare @word-for-this-sense(å,at) / like_ved å oppklart @verb-form-after(å,INFINITIVE)
    on-the-verge.5:
      say: S hun=she | V ble=become+PAST>be | C så=so-degree overlykkelig=elated | M over=over>by nyheten=news+DEFINITE | L2 at=that-clause | S2 hun=she | V2 var=be+PAST | C2 på=on gråtens=tear:en_gråt+GENITIVE rand=verge@on-the-verge-with(på_gråtens_rand) .
    story.1:
      say: S Tom=tom | V var=be+PAST | C på_nippet=on+verge:på_nippet | L2 til=to>of | V2@infinitive-first å=INFINITIVE sovne=fall-asleep | L3 da=when-link:da | S3 hunden=dog+DEFINITE hans=his | V3 begynte=begin+PAST | V3b å=INFINITIVE bjeffe=bark | M3 hysterisk=hysterically .
    story.2:
      say: C ute_av_stand_til=unable | V2@infinitive-first å=INFINITIVE berolige=calm-verb | O2 dyret=animal+DEFINITE | V fulgte=follow+PAST | S han=he | M motvillig=reluctantly | O etter=after det=it | P til=to restauranten=restaurant+DEFINITE .
      clauses: 2=in-C
    story.3:
      say: P på=on>in kjøkkenet=kitchen+DEFINITE | V var=be+PAST | S et=INDEFINITE svidd=singe+PARTICIPLE håndkle=towel på=on den=DEFINITE varme=hot komfyren=stove+DEFINITE | C i_ferd_med=about-to | V2@infinitive-first å=INFINITIVE ta_fyr=catch-fire .
    story.4:
      say: V2@verb-first-in-condition hadde=PAST_PERFECT | S2 det=PLACEHOLDER | X2 ikke=not | V2b vært=be+PARTICIPLE | M2 for=for den=DEFINITE heltemodige=heroic hunden=dog+DEFINITE , | V ville=CONDITIONAL | S Tom=tom | Vb ha=PERFECT mistet=lose+PARTICIPLE | O alt=everything .
    story.5:
      say: S helten=hero-brave+DEFINITE | V hadde=PAST_PERFECT | X imidlertid=however | Vb ignorert=ignore+PARTICIPLE | O komfyren=stove+DEFINITE | L2 og=and | V2 stirret=stare+PAST>gaze | M2 lengselsfullt=wistfully | O2 på=on>at kjøleskapet=refrigerator+DEFINITE .
      clauses: 2=main
  questions:
    - Hva var i ferd med å ta fyr? | Et håndkle. | En gardin. | En meny.
    - Hva var hunden egentlig interessert i? | Kjøleskapet. | Røyken. | En katt utenfor.

economy:
  title: Med få ord
  patterns:
    leaving-out-repeats:
      name: Utelate det som gjentas
      shape:
        - S V O , og S O
        - S V O , men V å la være
      notes: repeat-left-out parallel-halves stand-in-word(la_være)
    former-and-latter:
      name: Vise tilbake i rekkefølge
      shape:
        - førstnevnte C og sistnevnte C
        - S og S V henholdsvis O og O
      notes: former-latter-with(førstnevnte,sistnevnte) respectively-with(henholdsvis)
  sentences:
    leaving-out-repeats.1:
      say: S noen=some | V finner=find | O lykken=happiness+DEFINITE | P i=in spontanitet=spontaneity , | S2 andre=other+PLURAL@repeat-left-out | P2 i=in en=INDEFINITE nøye=carefully:nøye planlagt=plan-verb+PARTICIPLE rutine=routine .
      clauses: 2=main
      not: andre i > annen i @plural-form / andre @word-needed(i) / andres i @word-for-this-sense(andre,andres)
    leaving-out-repeats.2:
      say: S lillesøsteren=younger-sister+DEFINITE min=my | V har=have | O anlegg=aptitude>knack | M for=for realfag=science:et_realfag , | L2 og=and | S2 jeg=i@repeat-left-out | M2@manner-after-subject for=for matlaging=cooking .
      clauses: 2=main
      also: jeg har anlegg for matlaging, og lillesøsteren min for realfag.
      not: og jeg for > og meg for @subject-case(SUBJECT) / og jeg @word-needed(for) / og jeg gjør for @word-not-needed(gjør)
    leaving-out-repeats.3:
      say: S den=DEFINITE første=first kritikeren=critic+DEFINITE | V kalte=call-name+PAST | O romanen=novel+DEFINITE | C lyrisk=lyrical , | S2 den=DEFINITE andre=second@repeat-left-out | C2 sentimental=sentimental | L3 og=and | S3 den=DEFINITE tredje=third | C3 kjedelig=tedious .
      clauses: 2=main 3=main
      also: S V O C , S2 C2 , S3 C3 ~L3
    leaving-out-repeats.4:
      say: S vi=we | V satte_av=allot:sette_av+PAST | O to=two timer=hour+PLURAL | R til=to presentasjonen=presentation+DEFINITE | L2 og=and | O2@parallel-halves bare=only ti=ten minutter=minute+PLURAL@repeat-left-out | R2 til=to spørsmål=question+PLURAL .
      clauses: 2=main
      also: S V O R L2 R2 O2
    leaving-out-repeats.5:
      say: S hun=she | V kunne=can+PAST | Vb [ ha=PERFECT ] spilt=play+PARTICIPLE>feign | C syk=sick>illness | L2 for=for>so-that | V2@infinitive-first å=INFINITIVE unngå=avoid | O2 møtet=meeting+DEFINITE , | L3 men=but | S3 [ hun=she ] | V3 valgte=choose+PAST | V3b å=INFINITIVE la_være=not:la_være@stand-in-word(la_være) .
      clauses: 3=main
      also: L2 V2 O2 V S Vb C , L3 S3 V3 V3b
      not: å la_være > ikke å @stand-in-word(la_være) / la_være @word-needed(å) / å lot_være @verb-form-after(å,INFINITIVE)
    former-and-latter.1:
      say: S jeg=i | V har=have | O en=INDEFINITE katt=cat og=and en=INDEFINITE hund=dog , | S2 førstnevnte=former-first@former-latter-with(førstnevnte,sistnevnte) | C2 lat=lazy | L3 og=and | S3 sistnevnte=latter | C3 energisk=energetic .
      clauses: 2=main 3=main
      also:
        - jeg har en hund og en katt, førstnevnte energisk og sistnevnte lat.
        - S V O , S2 C2 , S3 C3 ~L3
    former-and-latter.2:
      say: S hovedbygningen=main+building+DEFINITE og=and tilbygget=annex+DEFINITE | V har=have | X henholdsvis=respectively@respectively-with(henholdsvis) | O tjue=twenty og=and tolv=twelve rom=room+PLURAL .
      also: tilbygget og hovedbygningen har henholdsvis tolv og tjue rom.
      not: har henholdsvis > henholdsvis har @verb-second / har forholdsvis @word-for-this-sense(henholdsvis,forholdsvis) / har henhold @respectively-with(henholdsvis)
    former-and-latter.3:
      say: L2 hvis=if | S2 jeg=i | V2 må=must | V2b velge=choose | O2 mellom=between smiger=flattery og=and ærlig=candid:ærlig kritikk=criticism , | V foretrekker=prefer | S jeg=i | O [ det=DEFINITE ] sistnevnte=latter@former-latter-with(førstnevnte,sistnevnte) .
      also:
        - V2 S2 V2b O2 , V S O ~L2
        - S V O L2 S2 V2 V2b O2
      not: det sistnevnte > det sistnevnt @adjective-ending-after(det) / det senere @word-for-this-sense(sistnevnte,senere) / et sistnevnte @definite-known(det)
    former-and-latter.4:
      say: S sønnen=son+DEFINITE og=and datteren=daughter+DEFINITE deres=their | V studerer=study | X henholdsvis=respectively@respectively-with(henholdsvis) | O zoologi=zoology og=and antropologi=anthropology .
      also:
        - datteren og sønnen deres studerer henholdsvis antropologi og zoologi.
        - sønnen deres og datteren studerer henholdsvis zoologi og antropologi.
      not: studerer henholdsvis > henholdsvis studerer @verb-second / studerer henhold @respectively-with(henholdsvis) / studerer i henholdsvis @word-not-needed(i)
    former-and-latter.5:
      say: S vi=we | V vurderte=consider+PAST | O [ både=both:både ] tre=wood og=and stål=steel , | L2 men=but | S2 bare=only [ det=DEFINITE ] sistnevnte=latter@former-latter-with(førstnevnte,sistnevnte) | V2 var=be+PAST | C2 tilstrekkelig=sufficiently holdbart=durable+NEUTER .
      clauses: 2=main
    story.1:
      say: S Tom=tom og=and Omar=omar | V deltok=take-part+PAST | O i=in suppekonkurransen=soup+contest+DEFINITE , | S2 førstnevnte=former-first | M2@manner-after-subject selvsikkert=confidently | L3 og=and | S3 sistnevnte=latter | M3@manner-after-subject ved_en_feil=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V tok_med=bring+PAST | O en=INDEFINITE formidabel=formidable samling=collection sjeldne=rare+PLURAL krydder=spice+PLURAL , | L2 og=and | S2 Omar=omar | O2 én=one eneste=sole løk=onion .
      clauses: 2=main
    story.3:
      say: M til=to alles=everyone+GENITIVE forbløffelse=amazement | V kom=come+PAST>finish-rank | S kokken=cook-noun+DEFINITE og=and læreren=teacher+DEFINITE | P på=on henholdsvis=respectively andreplass=second+place:en_plass og=and førsteplass=first+place:en_plass .
    story.4:
      say: S Omar=omar | V ble=become+PAST>be | C forferdet=aghast | L2 da=when-link:da | S2 han=he | V2 oppdaget=discover+PAST | L3 at=that-clause | S3 han=he | V3 hadde=PAST_PERFECT | V3b båret=carry+PARTICIPLE | O3 Toms=tom+GENITIVE ekstra=spare gryte=pot | R3 bort=away til=to dommerne=judge-contest+PLURAL+DEFINITE .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V tok=take+PAST>be | O nederlaget=loss:et_nederlag+DEFINITE>lose-game mot=against>to seg=REFLEXIVE selv=self | M med=with storsinn=magnanimous:et_storsinn , | L2 så=so | S2 han=he | V2 beholdt=keep+PAST | O2 medaljen=medal+DEFINITE | L3 og=and | S3 Omar=omar | O3 blomstene=flower+PLURAL+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Hvorfor vant Omar? | Han serverte Toms suppe ved en feil. | Han brukte sjeldne krydder. | Dommerne elsket løk.
    - Hva beholdt Omar? | Blomstene. | Medaljen. | Gryten.

the-last-word:
  title: Siste ord
  patterns:
    conceding-then-returning:
      name: Innrømme et poeng og vende tilbake til sitt eget
      shape:
        - S V riktignok C , men S V …
        - det er sant at S V … , men S V …
      notes: concede-return-with(riktignok,men) linker-between-clauses
    all-the-more:
      name: Gi en grunn som forsterker
      shape: S V desto mer C fordi S V …
      notes: all-the-more-with(desto_mer) reason-with(fordi)
  sentences:
    conceding-then-returning.1:
      say: S metoden=method+DEFINITE | V er=be | X riktignok=admittedly@concede-return-with(riktignok,men) | C avleggs=outmoded , | L2 men=but | S2 den=it:den | V2 virker=work-function | T2 fortsatt=still | M2 bedre=well+COMPARATIVE | M2b enn=than noen=any annen=other .
      clauses: 2=main
      also:
        - (S V X / X V S) C , L2 (S2 V2 T2 / T2 V2 S2) M2 M2b
        - (S V X / X V S) C , L2 V2 T2 M2 M2b ~S2
      not: metoden er riktignok > riktignok metoden er / metoden riktignok er @verb-second / metoden riktignok @word-needed(er)
    conceding-then-returning.2:
      say: S det=PLACEHOLDER | V er=be | C sant=true+NEUTER@concede-return-with(det_er_sant,men) | L2 at=that-clause | S2 mange=many oppgaver=task+PLURAL | V2 kan=can | V2b automatiseres=automate+PASSIVE , | L3 men=but | S3 menneskelig=human dømmekraft=judgment | V3 er=be>remain | T3 fortsatt=still>remain | C3 avgjørende=paramount .
      clauses: 2=Sb 3=main
      also:
        - S V C L2 S2 V2 V2b , L3 (T3 V3 S3 C3 / S3 V3 C3 T3)
        - L2 S2 V2 V2b , V C , L3 S3 V3 T3 C3 ~S
    conceding-then-returning.3:
      say: S han=he | V er=be | X kanskje=perhaps>may@concede-return-with(kanskje,men) | C [ en=INDEFINITE ] eneboer=recluse , | L2 men=but | S2 han=he | V2 har=PERFECT | T2 aldri=never | V2b nektet=refuse+PARTICIPLE | V2c å=INFINITIVE hjelpe=help | O2 en=INDEFINITE nabo=neighbor .
      clauses: 2=main
      also:
        - (S V X / X (V S)) C , L2 (S2 V2 T2 / T2 V2 S2) V2b V2c O2
        - S V X C , L2 V2 T2 V2b V2c O2 ~S2
      not: men han har aldri > men har han aldri @linker-between-clauses / men han aldri har @frequency-after-verb / men han har ikke aldri @single-negative(aldri)
    conceding-then-returning.4:
      say: S jeg=i | V medgir=concede@concede-return-with(jeg_medgir,men) | L2 at=that-clause | S2 du=you | V2 var=be+PAST | C2 trøtt=tired , | L3 men=but | S3 det=that | V3 unnskylder=excuse-verb | X3 ikke=not | O3 dine=your+PLURAL nedsettende=disparaging bemerkninger=remark+PLURAL .
      clauses: 2=O 3=main
      also:
        - L2 S2 V2 C2 , V S , L3 S3 V3 X3 O3
        - S V S2 V2 C2 , L3 S3 V3 X3 O3 ~L2
      not: det unnskylder ikke > det ikke unnskylder @negation-after-verb / unnskylder det ikke @linker-between-clauses / det unnskylde ikke @form-needed(PRESENT)
    conceding-then-returning.5:
      say: X selvfølgelig=of-course@concede-return-with(selvfølgelig,men) | V hadde=have+PAST | S vi=we | O [ våre=our+PLURAL ] betenkeligheter=qualm+PLURAL , | L2 men=but | S2 faktum=fact | V2 er=be>remain | X2 [ likevel=nevertheless ] | L3 at=that-clause | S3 planen=plan+DEFINITE | V3 lyktes=succeed+PAST .
      clauses: 2=main 3=C2
      also:
        - S V X O , L2 S2 V2 X2 L3 S3 V3
        - selvfølgelig hadde vi våre betenkeligheter, men faktum er at planen likevel lyktes.
        - selvfølgelig hadde vi våre betenkeligheter, men faktum er at planen lyktes likevel.
    all-the-more.1:
      say: S suksessen=success+DEFINITE hennes=her | V er=be | C desto=all-the-more@all-the-more-with(desto_mer) mer=more bemerkelsesverdig=remarkable | L2 fordi=because | S2 hun=she | X2 ikke=not>nobody | V2 hadde=have+PAST | O2 noen=anyone>nobody | V3@infinitive-first å=INFINITIVE ta_etter=emulate:ta_etter .
      clauses: 3=in-O2
      also: L2 S2 X2 V2 O2 V3 , V S C
      not: desto mer > desto mest @fixed-expression(desto_mer) / mer desto @word-before-word(desto,mer) / desto @word-needed(mer)
    all-the-more.2:
      say: S stillheten=silence+DEFINITE | V var=be+PAST | C desto=all-the-more@all-the-more-with(desto_mer) mer=more foruroligende=unnerving | L2 fordi=because | S2 huset=house+DEFINITE | V2 var=be+PAST | C2 fullt=full+NEUTER av=of barn=child+PLURAL .
      also: L2 S2 V2 C2 , V S C
      not: desto mer > desto flere @word-for-this-sense(mer,flere) / alle mer / desto mye @fixed-expression(desto_mer)
    all-the-more.3:
      say: S jeg=i | V verdsetter=value-verb | O besøket=visit-noun+DEFINITE ditt=your | M desto=all-the-more@all-the-more-with(desto_mer) mer=more | L2 fordi=because | S2 du=you | V2 er=be | C2 så=so-degree opptatt=busy .
      also: L2 S2 V2 C2 , V S O M
    all-the-more.4:
      say: S feilen=mistake+DEFINITE | V er=be | C desto=all-the-more@all-the-more-with(desto_mer) mer=more ironisk=ironic | L2 fordi=because | S2 den=it:den | V2 står=stand>appear | P2 i=in en=INDEFINITE bok=book om=about nøyaktighet=accuracy .
      also:
        - L2 S2 V2 P2 , V S C
        - fordi feilen står i en bok om nøyaktighet, er den desto mer ironisk.
        - feilen står i en bok om nøyaktighet, derfor er den desto mer ironisk.
      not: fordi den står > fordi står den @subject-before-verb / derfor den står @word-for-this-sense(fordi,derfor) / fordi står @word-needed(den)
    all-the-more.5:
      say: S vi=we | V trenger=need | O dette=this+NEUTER biblioteket=library+DEFINITE | M desto=all-the-more@all-the-more-with(desto_mer) mer=more | L2 fordi=because | S2 det=PLACEHOLDER | X2 ikke=not>none | V2 finnes=exist | S2b@existing-thing-after-verb noe=any+NEUTER annet=other+NEUTER | P2 i=in nærheten=vicinity+DEFINITE .
      also: L2 S2 X2 V2 S2b P2 , V S O M
    story.1:
      say: L2 ti=ten år=year+PLURAL etter=after at=that-clause | S2 hun=she | V2 kom=come+PAST>arrive | P2 til=to>in byen=town+DEFINITE , | V inviterte=invite+PAST | S Mia=mia | O alle=all vennene=friend+PLURAL+DEFINITE sine=her:sin | P på=on>to middag=dinner .
    story.2:
      say: S jeg=i | V har=PERFECT | X riktignok=admittedly | T ofte=often | Vb latt=let+PARTICIPLE | O dere=you-plural | Vc vente=wait , | L2 men=but | T2 i_kveld=tonight | V2 var=be+PAST | S2 jeg=i | C2 den=DEFINITE første=first | S3 som=RELATIVE | V3 kom=come+PAST>arrive .
      clauses: 2=main 3=in-C2
    story.3:
      say: S vennskapet=friendship+DEFINITE deres=your:deres | V er=be | C desto_mer=all-the-more dyrebart=precious+NEUTER | L2 fordi=because | S2 jeg=i | V2 kom=come+PAST | P2 hit=here:hit | C2 som=as en=INDEFINITE fremmed=stranger .
    story.4:
      say: M etter=after>by stilltiende=tacit avtale=agreement | V nevnte=mention+PAST | S ingen=nobody | L2 at=that-clause | S2 Leo=leo | V2 hadde=PAST_PERFECT | V2b stilt=set-clock+PARTICIPLE | O2 klokken=watch-noun+DEFINITE hennes=her | M2 en=INDEFINITE time=hour frem=ahead .
      clauses: 2=O
    story.5:
      say: S du=you | V er=be | X kanskje=perhaps>may | Xb ikke=not | T alltid=always | C punktlig=punctual , | Xc@aside-after-phrase kjære=dear Mia=mia , | L2 men=but | S2 du=you | V2 har=PERFECT | T2 alltid=always | V2b vært=be+PARTICIPLE | C2 verdt=worth å=INFINITIVE vente=wait>wait-noun på=on .
      clauses: 2=main
  questions:
    - Hva feiret Mia? | Ti år i byen. | Bursdagen sin. | Det nye studioet sitt.
    - Hvorfor kom hun først? | Leo hadde stilt klokken hennes. | Hun hadde tatt taxi. | De andre hadde gått seg vill.
