understatement:
  title: Understatement
  patterns:
    double-negative:
      name: Bevestigen door het tegendeel te ontkennen
      shape:
        - S V niet on+C
        - S V niet zonder …
      notes: double-negative understatement-with(niet_zonder)
      forms: mogelijk → onmogelijk → niet onmogelijk
    dry-irony:
      name: Met droge ironie spreken
      shape:
        - S V niet bepaald C
        - S V allesbehalve C
      notes: understatement-with(niet_bepaald) far-from-with(allesbehalve)
  sentences:
    double-negative.1:
      say: S het=it | V is=be | X niet=not | C ongebruikelijk=unusual:ongebruikelijk@double-negative | L2 dat=that-clause | S2 [ de=DEFINITE ] prijzen=price | T2 in=in>at deze=this tijd=time van=of het=DEFINITE jaar=year | V2 schommelen=fluctuate .
      clauses: 2=Sb
      also:
        - S V X C L2 S2 V2 T2
        - S V X C L2 T2 S2 V2
        - (T2 V S / S V T2) X C L2 S2 V2
        - L2 S2 (T2 V2) , V X C ~S
      not: niet ongebruikelijk > geen ongebruikelijk @word-for-this-sense(niet,geen) / ongebruikelijk niet @negation-before-denied / niet ongebruikelijke @word-never-changes(ongebruikelijk)
    double-negative.2:
      say: S uw=your:uw+POLITE voorstel=proposal | V is=be | X niet=not | C zonder=without@double-negative verdienste=merit , | L2 maar=but | S2 [ het=it ] | V2 vergt=require:vergen>need | O2 een=INDEFINITE realistischer=realistic+COMPARATIVE budget=budget .
      clauses: 2=main
      not: niet zonder > geen zonder @word-for-this-sense(niet,geen) / zonder niet @negation-before-denied / niet zonder van @word-not-needed(van)
    double-negative.3:
      say: S een=INDEFINITE verzoening=reconciliation tussen=between de=DEFINITE twee=two families=family | V is=be | T zelfs=even nu=now | X niet=not | C onmogelijk=impossible@double-negative .
      also:
        - T V S X C
        - S V X C , T
        - C V S T X
    double-negative.4:
      say: S ik=i | V kan=can | X niet=not | Vb zeggen=say | L2 dat=that-clause | S2 ik=i | O2 geen=none@double-negative heimwee=nostalgia:het_heimwee | V2 heb=have>feel | O2b@long-phrase-last naar=to>for mijn=my studententijd=student+time>student+year .
      clauses: 2=O
      also:
        - S V X Vb L2 S2 O2 O2b V2
        - L2 S2 O2 (V2 O2b) , V S X Vb
    double-negative.5:
      say: S we=we | V zijn=be | X niet=not | C onbekend=unaware:onbekend_met@double-negative | M met=with>of de=DEFINITE risico's=risk van=of zo'n=such zware=arduous reis=journey .
      also: M V S X C
      not: niet onbekend met > geen onbekend met @word-for-this-sense(niet,geen) / niet onbekend aan @fixed-pair(onbekend,met) / onbekend niet met @negation-before-denied
    dry-irony.1:
      say: O2 drie=three paraplu's=umbrella | V2@action-as-noun-with(verliezen) verliezen=lose+INFINITIVE | T2 in=in één=one week=week | V is=be | X niet_bepaald=hardly-ironic@understatement-with(niet_bepaald) | C [ een=INDEFINITE ] bewijs=proof van=of een=INDEFINITE onfeilbaar=infallible geheugen=memory .
      clauses: 2=S
      also: (O2 T2) V2 V X C
    dry-irony.2:
      say: S ons=our hotel=hotel tussen=between het=DEFINITE vliegveld=airport en=and de=DEFINITE snelweg=highway | V was=be+PAST | C allesbehalve=anything-but@far-from-with(allesbehalve) rustig=quiet>tranquil .
      also:
        - C V S
        - ons hotel tussen de snelweg en het vliegveld was allesbehalve rustig.
      not: allesbehalve > alles maar / iets behalve / behalve alles @fixed-expression(allesbehalve)
    dry-irony.3:
      say: M te_oordelen_naar=judging-by je=your bericht=message | V is=be | S beknoptheid=brevity | X niet=not bepaald=exactly:bepaald@understatement-with(niet_bepaald) | C je=your sterkste=strong-point+SUPERLATIVE kant=side>strong-point .
      also:
        - S V X C , M
        - S V , M , X C
        - te oordelen naar je bericht is beknoptheid bepaald niet je sterkste kant.
      not: niet bepaald > geen bepaald / niet bepaalde / niet bepalend @fixed-expression(niet_bepaald)
    dry-irony.4:
      say: S twee=two wortels=carrot en=and een=INDEFINITE koude=cold aardappel=potato | V zijn=be | X [ nou=PARTICLE ] niet_bepaald=hardly-ironic@understatement-with(niet_bepaald) | C een=INDEFINITE overvloedig=opulent:overvloedig diner=dinner:het_diner .
      also: een koude aardappel en twee wortels zijn nou niet bepaald een overvloedig diner.
    dry-irony.5:
      say: S haar=her uitleg=explanation , | X@aside-after-phrase vol=full technisch=technical jargon=jargon , | V was=be+PAST | R voor=for>to een=INDEFINITE beginner=beginner | C allesbehalve=anything-but@far-from-with(allesbehalve) nuttig=useful>helpful .
      also:
        - S , X , V C R
        - R V S , X , C
      not: allesbehalve nuttig > nuttig allesbehalve @word-before-word(allesbehalve,nuttig) / alles maar nuttig @fixed-expression(allesbehalve) / allesbehalve nuttige @word-never-changes(nuttig)
    story.1:
      say: T na=after uren=hour minutieus=painstaking werk=work-noun | V serveerde=serve+PAST | S Omar=omar | R Sara=sara | O een=INDEFINITE volkomen=completely:volkomen zwarte=black verjaardagstaart=birthday+cake .
    story.2:
      say: S het=it | V is=be | X niet_bepaald=hardly-ironic | C een=INDEFINITE meesterwerk=masterpiece , | L2 maar=but | S2 het=DEFINITE midden=middle | V2 is=be | X2 niet=not | C2 helemaal=entirely:helemaal zonder=without smaak=flavor .
      clauses: 2=main
    story.3:
      say: M verontwaardigd=indignant | V probeerde=try+PAST | S Omar=omar | O een=INDEFINITE punt=slice:de_punt | Vb af=cut:afsnijden+PART te=INFINITIVE snijden=cut:afsnijden , | L2 en=and | S2 het=DEFINITE mes=knife | V2 brak=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T toen=then:toen | V kwam=come+PAST>arrive | S Tom=tom | M met=with een=INDEFINITE onberispelijke=impeccable taart=cake , | O2 die=RELATIVE | S2 Sara=sara | T2 een=INDEFINITE week=week van_tevoren=beforehand | V2 had=AUXILIARY+PAST besteld=order+PARTICIPLE .
      clauses: 2=in-M
    story.5:
      say: T na=after tien=ten jaar=year huwelijk=marriage , | X@aside-after-phrase lieverd=dear:de_lieverd , | V kwam=come+PAST>be | S deze=this ramp=calamity | Xb niet=not | C geheel=wholly onverwacht=unexpected .
  questions:
    - Wat gebeurde er toen Omar een punt wilde afsnijden? | Het mes brak. | Het bord viel. | Hij bezeerde zijn vinger.
    - Waarom bracht Tom een taart mee? | Sara had die besteld. | Omar had om hulp gevraagd. | Die was over in het restaurant.

speeches:
  title: Toespraken
  patterns:
    rhetorical-question:
      name: Een vraag stellen die geen antwoord behoeft
      shape:
        - wie van ons V nooit … ?
        - wat heb je aan … ?
        - hoe zou S … kunnen Vb ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Twee tegenpolen tegen elkaar afzetten
      shape:
        - S V … , maar S V …
        - S V niet om … te V , maar om … te V
      notes: parallel-halves contrast-with(maar)
  sentences:
    rhetorical-question.1:
      say: S wie=who@rhetorical-question van=of>among ons=we | V is=AUXILIARY | T [ nog=yet ] nooit=never | Vb bezweken=succumb+PARTICIPLE | O@long-phrase-last voor=for>to de=DEFINITE verleiding=temptation | L2 [ om=LINKER ] | O2 een=INDEFINITE moeilijke=difficult taak=task | V2 uit=postpone+PART te=INFINITIVE stellen=postpone ?
      clauses: 2=in-O
      also: S V T O Vb L2 O2 V2
      not: bezweken voor > bezweken naar / bezweken tot @verb-takes-preposition(bezwijken,voor) / bezwijken voor @verb-form-after(is,PARTICIPLE)
    rhetorical-question.2:
      say: O wat=what@rhetorical-question | V zal=FUTURE | S het=DEFINITE nageslacht=posterity | Ob van=of>about ons=we | Vb denken=think | L2 als=if | S2 we=we | O2 alles=everything | V2 verkwisten=squander | O3 wat=RELATIVE | S3 we=we | V3 hebben=AUXILIARY | V3b geërfd=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - O V S (Ob Vb) L2 S2 O2 (V2 O3-S3-(V3 V3b))
        - L2 S2 O2 (V2 O3-S3-(V3 V3b)) , O V S (Ob Vb)
    rhetorical-question.3:
      say: O wat=what | V heb=have>use-benefit@fixed-expression(wat_heb_je_aan) | S je=you>one-general | Ob aan=to:aan [ een=INDEFINITE ] groot=great-degree talent=talent | M zonder=without de=DEFINITE vasthoudendheid=tenacity | L2 [ om=LINKER ] | O2 het=DEFINITE werk=work-noun | V2 af=finish+PART te=INFINITIVE maken=finish ?
      clauses: 2=in-M
      not: aan > van / op / tot @fixed-expression(wat_heb_je_aan)
      notes: rhetorical-question
    rhetorical-question.4:
      say: M hoe=how@rhetorical-question | V zou=CONDITIONAL | S ik=i | O zulk=such:zulk harteloos=callous gedrag=behavior | Vb kunnen=can goedpraten=condone | L2 en=and | O2 mezelf=self:mezelf | X2 [ toch=nevertheless ] [ nog=still ] | C2 arts=doctor:de_arts | V2@verb-after-object noemen=call-name ?
      clauses: 2=main
      also:
        - M V S O Vb L2 X2 O2 C2 V2
        - hoe zou ik zulk harteloos gedrag kunnen goedpraten en toch mezelf nog arts noemen?
      not: zulk harteloos > zulke harteloos / zulk harteloze @noun-gender(gedrag,NEUTER) / zoals harteloos @word-for-this-sense(zulk,zoals)
    rhetorical-question.5:
      say: V gelooft=believe | S u=you-plural:u+POLITE | X [ nu=PARTICLE ] werkelijk=really:werkelijk@rhetorical-question | L2 dat=that-clause | S2 schoon=clean water=water | X2 [ gewoon=simply>only ] | C2 handelswaar=commodity | V2 is=be | M2@long-phrase-last als=as>like-similar alle=all>any andere=other ?
      clauses: 2=O
      also: V S X L2 S2 X2 C2 M2 V2
    balanced-opposites.1:
      say: S vertrouwen=trust-noun | V wordt=PASSIVE | T in=in>during vele=many jaren=year | Vb opgebouwd=build:opbouwen+PARTICIPLE , | L2 maar=but@parallel-halves | S2 het=it | V2 gaat=go>lose | T2 in=in [ enkele=a-few:enkele ] seconden=second-time | V2b verloren=lose+PARTICIPLE .
      clauses: 2=main
      also:
        - S V (T Vb) , L2 S2 V2 (T2 V2b)
        - S V (T Vb) , L2 V2 (T2 V2b) ~S2
        - (S V (T Vb) / T V S Vb) , L2 T2 V2 S2 V2b
        - T V S Vb , L2 S2 V2 (T2 V2b)
      not: opgebouwd > opbouwen / opbouwt @verb-form-after(wordt,PARTICIPLE) / gebouwd op @form-of-word(opbouwen,opgebouwd)
    balanced-opposites.2:
      say: S roem=fame | V is=be | C luidruchtig=loud:luidruchtig en=and vluchtig=ephemeral , | S2 ware=true>genuine vriendschap=friendship | V2 is=be@parallel-halves | L2 daarentegen=however:daarentegen>whereas | C2 stil=quiet:stil en=and blijvend=lasting .
      clauses: 2=main
      also:
        - S V C , S2 L2 V2 C2
        - roem is vluchtig en luidruchtig, ware vriendschap is daarentegen blijvend en stil.
        - S V C , L2 V2 S2 C2
        - S V C , S2 V2 C2 ~L2
        - S V C , S2 L2 C2 ~V2
        - S V C , S2 C2 ~V2 ~L2
        - roem is vluchtig en luidruchtig, ware vriendschap is daarentegen stil en blijvend.
        - roem is luidruchtig en vluchtig, ware vriendschap is daarentegen blijvend en stil.
        - roem is vluchtig en luidruchtig, ware vriendschap daarentegen is blijvend en stil.
        - roem is vluchtig en luidruchtig, ware vriendschap is blijvend en stil.
    balanced-opposites.3:
      say: S we=we | V zijn=AUXILIARY | X@negation-after-verb niet=not | Vb gekomen=come+PARTICIPLE | L2 om=so-that:om | O2 het=DEFINITE verleden=past-noun | V2 te=INFINITIVE betreuren=lament , | L3 maar=but-rather@parallel-halves om=so-that:om | X3 ons=REFLEXIVE | O3 op=on>for de=DEFINITE toekomst=future | V3 voor=prepare+PART te=INFINITIVE bereiden=prepare .
      clauses: 3=beside-2
      also: S V (X Vb) L2 O2 V2 , L3 X3 (O3 V3)
      not: maar om > zonder om / behalve om / anders om @fixed-pair(niet,maar)
    balanced-opposites.4:
      say: P in=in eenzaamheid=solitude | V leerde=learn+PAST | S ik=i | O mezelf=self:mezelf | Vb begrijpen=understand , | L2 [ en=and ] | P2 in=in gezelschap=companionship@parallel-halves | V2 leerde=learn+PAST | S2 ik=i | O2 anderen=other+PLURAL | V2b begrijpen=understand .
      clauses: 2=main
      also:
        - (P V S O / S V (P O)) Vb , L2 (P2 V2 S2 O2 / S2 V2 (P2 O2)) V2b
        - (P V S O / S V P O) Vb , L2 P2 O2 ~V2 ~S2 ~V2b
        - (P V S O / S V P O) Vb , L2 P2 O2 V2b ~V2 ~S2
        - S V O (P Vb) , L2 O2 P2 ~V2 ~S2 ~V2b
        - S V O Vb P , L2 S2 V2 O2 V2b P2
      not: gezelschap leerde ik anderen > gezelschap ik leerde anderen @verb-second / gezelschap leerde ik ander @plural-form / gezelschap leerden ik anderen @verb-agrees
    balanced-opposites.5:
      say: M met=with elke=every nieuwe=new vriend=friend | V slinkt=diminish:slinken | S ons=our verdriet=sorrow | L2 en=and | V2@parallel-halves groeit=grow>multiply | S2 onze=our vreugde=joy .
      clauses: 2=main
      also:
        - M V2 S2 L2 V S
        - S V L2 S2 V2 M
        - S V M L2 S2 V2
        - M V S L2 S2 V2
    story.1:
      say: S de=DEFINITE gemeente=town:de_gemeente | V wilde=want+PAST>plan-verb | O de=DEFINITE vervallen=derelict oude=old brug=bridge | Vb slopen=demolish , | L2@linker-takes-first-place(dus) dus=so | V2 nam=take+PAST>stand-up | S2 meneer_Silva=mr-silva | O2 het=DEFINITE woord=word>speak .
      clauses: 2=main
    story.2:
      say: S wie=who>which van=of u=you-plural:u+POLITE | V heeft=AUXILIARY | T als=as kind=child | X niet=not | P vanaf=from:vanaf die=that brug=bridge | Vb leren=learn vissen=fish-verb ?
    story.3:
      say: S zij=she>it | V heeft=AUXILIARY | O ons=we | Vb gedragen=carry+PARTICIPLE>support | T@parallel-halves in=in onze=our jeugd=youth , | L2 en=and | S2 wij=we | V2 moeten=must | O2 haar=she>it | V2b dragen=carry>support | T2@parallel-halves op=on>in haar=her oude_dag=old-age:de_oude_dag .
      clauses: 2=main
    story.4:
      say: T na=after een=INDEFINITE daverend=resounding applaus=applause | V vroeg=ask+PAST | S iemand=someone | T2 hoelang=how-long | S2 het=it | V2 zou=CONDITIONAL duren=take-time | L3 om=LINKER | O3 de=DEFINITE reparaties=repair-noun | V3 te=INFINITIVE plannen=plan-verb:plannen .
      clauses: 2=O 3=under-2
    story.5:
      say: S meneer_Silva=mr-silva | V haalde=take:halen+PAST | P uit=from:uit zijn=his tas=bag | O de=DEFINITE nauwgezette=meticulous tekeningen=drawing>technical-drawing | O2 die=RELATIVE | S2 hij=he | T2 twintig=twenty jaar=year eerder=earlier | V2 had=AUXILIARY+PAST voltooid=finish:voltooien+PARTICIPLE .
      clauses: 2=in-O
  questions:
    - Waaraan herinnerde meneer Silva zijn toehoorders? | Aan hoe ze leerden vissen. | Aan hun weg naar school. | Aan een grote overstroming.
    - Wat zat er in zijn tas? | Tekeningen voor de reparaties. | Foto's van zijn vrouw. | Een steen van de brug.

contracts:
  title: Contracten
  patterns:
    rights-and-duties:
      name: Rechten en plichten vastleggen
      shape:
        - S is gerechtigd … te V
        - S is verplicht … te V
        - S dient … te Vb
      notes: formal-right-with(gerechtigd) formal-duty-with(verplicht) formal-duty-with(dienen)
      forms: u moet betalen → u dient te betalen
    remote-condition:
      name: Een onwaarschijnlijk geval regelen
      shape:
        - mocht S … Vb , dan V S …
        - indien S … V , V S …
      notes: remote-condition-with(mocht) verb-first-in-condition correlative-opens-main(dan)
      forms: als u twijfelt → mocht u twijfelen
  sentences:
    rights-and-duties.1:
      say: S de=DEFINITE huurder=tenant | V is=be | C gerechtigd=entitled@formal-right-with(gerechtigd) | O2 de=DEFINITE tuin=garden | V2 te=INFINITIVE gebruiken=use | L3 en=and | V3 [ is=be ] | C3 verplicht=obliged@formal-duty-with(verplicht) | O4 deze=this>it | V4 te=INFINITIVE onderhouden=maintain .
      clauses: 2=O 3=main 4=O3
      not: te gebruiken > gebruiken @word-needed(te) / te gebruikt @verb-form-after(te,INFINITIVE) / tot gebruiken @verb-linker(te)
    rights-and-duties.2:
      say: S alle=all werknemers=employee | V dienen=must:dienen>require@formal-duty-with(dienen) | X zich=REFLEXIVE | Vb te=INFINITIVE houden=adhere | O@long-phrase-last aan=to:aan de=DEFINITE strenge=stringent veiligheidsregels=safety+rule van=of het=DEFINITE laboratorium=laboratory .
      also: S V X O Vb
      not: zich te houden > zich houden @fixed-pair(dienen,te) / te houden @reflexive-verb(zich) / zich om te houden @word-not-needed(om)
    rights-and-duties.3:
      say: S het=DEFINITE contract=contract | V bepaalt=stipulate@formal-duty-with(bepalen) | L2 dat=that-clause | S2 we=we | O2 elke=every factuur=invoice | T2 binnen=within dertig=thirty dagen=day | V2 moeten=must | V2b betalen=pay .
      clauses: 2=O
      also:
        - S V L2 S2 (O2 T2) (V2 V2b)
        - S V L2 S2 O2 V2 V2b T2
    rights-and-duties.4:
      say: M als=as enige=sole begunstigde=beneficiary | V hebt=have | S u=you:u+POLITE | O het=DEFINITE recht=right-entitlement@formal-right-with(het_recht_hebben) | L2 [ om=LINKER ] | O2 de=DEFINITE erfenis=inheritance | V2 te=INFINITIVE aanvaarden=accept:aanvaarden of=or [ te=INFINITIVE ] verwerpen=refuse:verwerpen .
      clauses: 2=in-O
      also:
        - S V M O L2 O2 V2
        - als enige begunstigde hebt u het recht om de erfenis te verwerpen of te aanvaarden.
    rights-and-duties.5:
      say: S elke=every deelnemer=participant | V heeft=have | O recht=right-entitlement@formal-right-with(recht_hebben_op) op=on>to anonimiteit=anonymity , | O2 die=RELATIVE | S2 [ de=DEFINITE ] onderzoekers=researcher | V2@verb-last-in-subclause dienen=must:dienen>duty@formal-duty-with(dienen) te=INFINITIVE beschermen=protect .
      clauses: 2=in-O
      not: op > naar / aan / voor @fixed-pair(recht,op)
    remote-condition.1:
      say: V2@verb-first-in-condition mocht=may:mogen+PAST>if@remote-condition-with(mocht) | S2 een=one>any van=of de=DEFINITE partijen=party-contract | O2 haar=her>its contractuele=contractual verplichtingen=obligation | X2 niet=not>fail-to | V2b nakomen=fulfill , | L@correlative-opens-main(dan) [ dan=then ] | V eindigt=end-verb | S de=DEFINITE overeenkomst=agreement | T onmiddellijk=immediately:onmiddellijk .
      also: S V T , V2 S2 O2 X2 V2b ~L
      not: mocht > mag / gemogen @remote-condition-with(mocht) / mochten @verb-agrees
    remote-condition.2:
      say: V2@verb-first-in-condition mocht=may:mogen+PAST>if@remote-condition-with(mocht) | S2 u=you:u+POLITE | O2 de=DEFINITE lening=loan | X2 niet=not>fail-to | T2 tijdig=on-time:tijdig | V2b terugbetalen=repay , | L@correlative-opens-main(dan) [ dan=then ] | V bent=be | S u=you:u+POLITE | O aanvullende=additional rente=interest-money | C verschuldigd=debt:verschuldigd>accrue .
      also: S V O C , V2 S2 O2 X2 T2 V2b ~L
      not: terugbetalen , dan bent u > terugbetalen , dan u bent @verb-second / terugbetaalt , dan bent u @one-verb-changes / terugbetalen , toen bent u @word-for-this-sense(dan,toen)
    remote-condition.3:
      say: M in=in het=DEFINITE onwaarschijnlijke=unlikely geval=case@remote-condition-with(in_het_onwaarschijnlijke_geval) van=of een=INDEFINITE geschil=dispute | V zal=FUTURE | S een=INDEFINITE onafhankelijke=independent deskundige=expert | Vb bemiddelen=mediate .
      also: S V (M Vb)
    remote-condition.4:
      say: V2@verb-first-in-condition mocht=may:mogen+PAST>if@remote-condition-with(mocht) | X2 [ er=PLACEHOLDER ] | S2 [ enige=any ] twijfel=doubt-noun | V2b ontstaan=arise | M2@long-phrase-last over=about de=DEFINITE echtheid=authenticity van=of het=DEFINITE schilderij=painting , | L@correlative-opens-main(dan) [ dan=then ] | V betalen=refund-verb | S wij=we | O de=DEFINITE volledige=whole:volledig prijs=price | Vb terug=refund-verb+PART .
      also:
        - V2 X2 (S2 M2) V2b , L V S O Vb
        - S V O Vb , V2 X2 S2 (V2b M2) ~L
      not: ontstaan > ontstaat / ontstond @one-verb-changes / te ontstaan @word-not-needed(te)
    remote-condition.5:
      say: L2 indien=if:indien@remote-condition-with(indien) | S2 de=DEFINITE kopers=buyer | O2 van=from de=DEFINITE koop=sale:de_koop | V2 zouden=CONDITIONAL afzien=withdraw:afzien_van , | V zouden=CONDITIONAL | S zij=they | O hun=their aanbetaling=deposit | M onherroepelijk=irrevocably | Vb verliezen=forfeit .
      also:
        - L2 S2 (O2 V2) , V S (O M) Vb
        - de kopers zouden hun aanbetaling onherroepelijk verliezen indien zij van de koop zouden afzien.
        - de kopers zouden onherroepelijk hun aanbetaling verliezen indien zij van de koop zouden afzien.
        - de kopers zouden hun aanbetaling onherroepelijk verliezen indien zij zouden afzien van de koop.
        - de kopers zouden onherroepelijk hun aanbetaling verliezen indien zij zouden afzien van de koop.
        - indien de kopers van de koop afzien, zouden zij hun aanbetaling onherroepelijk verliezen.
        - indien de kopers van de koop afzien, verliezen zij hun aanbetaling onherroepelijk.
        - indien de kopers van de koop afzien, verliezen zij onherroepelijk hun aanbetaling.
        - indien de kopers afzien van de koop, verliezen zij hun aanbetaling onherroepelijk.
        - indien de kopers afzien van de koop, verliezen zij onherroepelijk hun aanbetaling.
        - indien de kopers van de koop zouden afzien, verliezen zij hun aanbetaling onherroepelijk.
        - indien de kopers van de koop zouden afzien, verliezen zij onherroepelijk hun aanbetaling.
        - indien zij van de koop zouden afzien, zouden de kopers hun aanbetaling onherroepelijk verliezen.
    story.1:
      say: L2 voordat=before | S2 hij=he | O2 zijn=his kat=cat | P2 bij=at>with Mia=mia | V2 achterliet=leave-behind+PAST , | V overhandigde=hand-verb+PAST | S meneer_Silva=mr-silva | R haar=she | O een=INDEFINITE gedetailleerd=detailed contract=contract .
    story.2:
      say: S de=DEFINITE kat=cat | V heeft=have>be | O recht=right-entitlement>entitled op=on>to de=DEFINITE bank=sofa , | L2 en=and | S2 u=you:u+POLITE | V2 bent=be | C2 verplicht=obliged | T3 om=at:om vijf=five uur=oclock | O3 het=DEFINITE ontbijt=breakfast | V3 te=INFINITIVE serveren=serve .
      clauses: 2=main 3=O2
    story.3:
      say: V2@verb-first-in-condition mocht=may:mogen+PAST>if | S2 u=you:u+POLITE | V2b verzuimen=fail-to | V3 wakker=wake-up te=INFINITIVE worden=wake-up+PART , | L@correlative-opens-main(dan) dan=then | V zal=FUTURE | S de=DEFINITE kat=cat | O zijn=its grieven=grievance | T onverwijld=without+delay | Vb uiten=express .
      clauses: 3=O2
    story.4:
      say: S Mia=mia | V gehoorzaamde=obey+PAST | M plichtsgetrouw=conscientious>diligently | L2 en=and | V2 kwam=come+PAST>be | T2 een=INDEFINITE hele=whole week=week lang=long>for | T2b nooit=never | C2 te=too laat=late .
      clauses: 2=main
    story.5:
      say: L2 toen=when-link:toen | S2 meneer_Silva=mr-silva | V2 terugkwam=return+PAST , | V smeekten=beg+PAST | S haar=her stomverbaasde=astonished klanten=client | R hem=he | O3 het=DEFINITE contract=contract | V3 te=INFINITIVE verlengen=prolong .
      clauses: 3=O
  questions:
    - Waartoe verplichtte het contract Mia? | Om vijf uur het ontbijt te serveren. | De tuin te sproeien. | Elke avond te bellen.
    - Waarom wilden de klanten dat het contract doorliep? | Mia was eindelijk op tijd. | Mia had haar prijzen verlaagd. | Ze speelden graag met de kat.

research:
  title: Onderzoek
  patterns:
    to-what-extent:
      name: Zeggen in hoeverre iets waar is
      shape:
        - S V in hoeverre S … V
        - in welke mate V S … ?
        - S V C voor zover S … V
      notes: extent-with(in_hoeverre) extent-with(voor_zover) indirect-question-order
    denying-an-inference:
      name: Een voorbarige conclusie afwijzen
      shape:
        - dat S … V , betekent nog niet dat S … V
        - daaruit volgt niet dat S … V
      notes: deny-inference-with(betekent_nog_niet) verb-last-after(dat)
  sentences:
    to-what-extent.1:
      say: S de=DEFINITE studie=study-noun | V onderzoekt=examine | M2@opener-first(in_hoeverre) in_hoeverre=how+far>extent@extent-with(in_hoeverre) | S2 slaapgebrek=sleep-noun+lack-noun | O2 het=DEFINITE cognitieve=cognitive vermogen=ability | V2 beïnvloedt=affect .
      clauses: 2=O
      not: slaapgebrek het cognitieve vermogen beïnvloedt > beïnvloedt slaapgebrek het cognitieve vermogen / slaapgebrek beïnvloedt het cognitieve vermogen @indirect-question-order / slaapgebrek het cognitieve vermogen beïnvloed @verb-agrees
    to-what-extent.2:
      say: S we=we | V weten=know | T nog=yet | X niet=not | M2 in=in>to welke=which mate=extent@extent-with(in_welke_mate) | S2 lawaai=noise:het_lawaai | O2 [ de=DEFINITE ] communicatie=communication tussen=between walvissen=whale | V2 belemmert=hinder .
      clauses: 2=O
      also: M2 S2 O2 V2 , V S T X
      not: in welke mate > op welke mate / in welke maat @fixed-expression(in_welke_mate) / in welk mate @word-agrees-with(welke,mate)
    to-what-extent.3:
      say: S een=INDEFINITE hypothese=hypothesis | V is=be | X alleen=only | C nuttig=useful | L2 voor_zover=extent:voor_zover@extent-with(voor_zover) | S2 ze=she>it | V2 kan=can | V2b worden=PASSIVE | V2c getoetst=test-verb:toetsen+PARTICIPLE .
      also:
        - S V (X C) L2 S2 (V2 (V2b V2c) / V2c V2 V2b)
        - X L2 S2 (V2 (V2b V2c) / V2c V2 V2b) , V S C
        - alleen voor zover een hypothese kan worden getoetst, is ze nuttig.
    to-what-extent.4:
      say: S ik=i | V had=AUXILIARY+PAST | Vb onderschat=underestimate+PARTICIPLE | M2 hoezeer=how+much>degree@extent-with(hoezeer) | S2 mijn=my [ eigen=own ] vooroordelen=preconception | O2 de=DEFINITE resultaten=result | V2 konden=can+PAST | V2b vertekenen=skew .
      clauses: 2=O
      also:
        - S V Vb M2 S2 O2 V2b V2
        - M2 S2 O2 (V2 V2b) , V S Vb
    to-what-extent.5:
      say: M in_hoeverre=how+far>extent@extent-with(in_hoeverre) | V hangt=depend | S de=DEFINITE nauwkeurigheid=accuracy van=of uw=your:uw+POLITE voorspellingen=forecast:de_voorspelling | Vb af=depend+PART | O@long-phrase-last van=from>on plaatselijke=local meteorologische=meteorological gegevens=data ?
      also: M V S O Vb
      not: af van > af op / af aan @verb-takes-preposition(afhangen,van) / van @word-needed(af)
    denying-an-inference.1:
      say: S een=INDEFINITE correlatie=correlation tussen=between twee=two dingen=thing | V betekent=mean | X [ nog=yet ] niet=not@deny-inference-with(betekent_nog_niet) | L2 dat=that-clause | S2 het=DEFINITE ene=one | O2 het=DEFINITE andere=other | V2 veroorzaakt=cause .
      clauses: 2=O
      not: het andere veroorzaakt > veroorzaakt het andere @verb-last-after(dat) / het andere veroorzaken @verb-agrees / het anderen veroorzaakt @fixed-pair(het_ene,het_andere)
    denying-an-inference.2:
      say: L2 dat=that-clause>because | S2 een=INDEFINITE vooraanstaande=eminent professor=professor | O2 een=INDEFINITE theorie=theory | V2 steunt=support , | V wil=want>mean | X [ nog=yet ] niet=not@deny-inference-with(wil_nog_niet_zeggen) | Vb zeggen=say>mean | L3 dat=that-clause | S3 die=that>it | C3 juist=correct | V3 is=be .
      clauses: 2=S 3=O
      not: zeggen > te zeggen @word-not-needed(te) / vertellen / spreken @fixed-expression(wil_niet_zeggen)
    denying-an-inference.3:
      say: S de=DEFINITE verandering=change-noun | V is=be | C bijna=almost onmerkbaar=imperceptible , | L2 maar=but | M2 daaruit=out+that | V2 volgt=follow-logically@deny-inference-with(daaruit_volgt_niet) | X2 niet=not | L3 dat=that-clause | S3 we=we | O3 haar=she>it | V3 kunnen=can | V3b negeren=ignore .
      clauses: 2=main 3=S2
      also: S V C , L2 M2 V2 X2 L3 S3 O3 V3b V3
    denying-an-inference.4:
      say: L2 dat=that-clause | S2 deze=this artefacten=artifact | P2 hier=here | V2 zijn=PASSIVE+PERFECT | V2b gevonden=find+PARTICIPLE , | V bewijst=prove | X [ nog=yet ] niet=not@deny-inference-with(bewijst_nog_niet) | L3 dat=that-clause | S3 ze=they | P3 hier=here | V3 zijn=PASSIVE+PERFECT | V3b gemaakt=make+PARTICIPLE .
      clauses: 2=S 3=O
      also: L2 S2 P2 (V2 V2b) , V X L3 S3 P3 (V3 V3b)
    denying-an-inference.5:
      say: M uit=from:uit zulk=such:zulk karig=meager bewijs=evidence | V kan=can | S men=one-general | X niet=not | Vb concluderen=conclude@deny-inference-with(niet_concluderen) | L2 dat=that-clause | S2 dit=this additief=food-additive | C2 onschadelijk=harmless | V2 is=be .
      clauses: 2=O
      also:
        - S V (M X Vb / X (M Vb)) L2 S2 C2 V2
        - L2 S2 C2 V2 , V S (M X) Vb
      not: kan men > men kan @verb-second / kunnen men / kun men @verb-agrees
    story.1:
      say: S Nina=nina | V was=be+PAST | Vb aan_het=PROGRESSIVE meten=measure | M2@opener-first(in_hoeverre) in_hoeverre=how+far>extent | S2 kleur=color | O2 het=DEFINITE gedrag=behavior van=of bijen=bee | V2 beïnvloedt=influence-verb .
      clauses: 2=O
    story.2:
      say: S haar=her resultaten=result | V leken=seem+PAST | C ondubbelzinnig=unequivocal , | L2 want=because:want | S2 bijna=almost elke=every bij=bee | V2 vloog=fly+PAST | P2 naar=to de=DEFINITE blauwe=blue bloemen=flower naast=next-to Sara's=sara+POSSESSIVE hek=fence .
      clauses: 2=main
    story.3:
      say: L2 dat=that-clause | S2 ze=they | X2 zich=REFLEXIVE | P2 daar=there | V2 verzamelen=gather , | V bewijst=prove | X nog=yet niet=not | L3 dat=that-clause | S3 ze=they | O3 een=INDEFINITE voorkeur=prefer:een_voorkeur_hebben voor=for blauw=blue | V3 hebben=have>prefer .
      clauses: 2=S 3=O
    story.4:
      say: S Sara's=sara+POSSESSIVE dochtertje=daughter+small | V bleek=turn-out+PAST | R de=DEFINITE bijen=bee | M heimelijk=surreptitiously | O suikerwater=sugar+water | Vb te=INFINITIVE hebben=AUXILIARY geserveerd=serve+PARTICIPLE .
    story.5:
      say: S Nina=nina | V herzag=revise+PAST | O haar=her methodologie=methodology | L2 en=and | V2 bedankte=thank+PAST | O2 haar=her jongste=young+SUPERLATIVE collega=colleague | P2 in=in het=DEFINITE gepubliceerde=publish+PARTICIPLE artikel=article .
      clauses: 2=main
  questions:
    - Waarom verzamelden de bijen zich bij het hek? | Een kind gaf ze suikerwater. | Ze hadden een voorkeur voor blauwe bloemen. | Het was daar windstil.
    - Wie werd er in Nina's artikel bedankt? | Sara's dochter. | Haar professor. | Meneer Silva.

diplomacy:
  title: Diplomatie
  patterns:
    softened-disagreement:
      name: Voorzichtig tegenspreken
      shape:
        - ik vraag me af of S niet … V
        - misschien V S … , maar S V …
      notes: soften-with(ik_vraag_me_af) soften-with(misschien) soften-with(enigszins)
    tactful-refusal:
      name: Tactvol weigeren
      shape:
        - hoezeer S O ook V , S moet helaas …
        - tot onze spijt V S niet …
        - S zou graag … Vb , maar …
      notes: tactful-refusal-with(helaas) tactful-refusal-with(tot_onze_spijt) soften-with(liever_niet)
  sentences:
    softened-disagreement.1:
      say: X@comment-first met_alle_respect=with-all-due-respect , | S ik=i | V vraag=wonder@soften-with(ik_vraag_me_af) | Xb me=REFLEXIVE | Vb af=wonder+PART | L2 of=whether | S2 deze=this tactiek=tactic | X2 [ niet=not>may ] | M2 enigszins=somewhat@soften-with(enigszins) averechts=counterproductive | V2 werkt=work-function>be .
      clauses: 2=O
      also:
        - S V Xb , X , Vb L2 S2 X2 M2 V2
        - X V S Xb Vb L2 S2 X2 M2 V2
        - S V Xb Vb L2 S2 X2 M2 V2 , X
      not: me af of > af of @reflexive-verb(me) / me af als @word-for-this-sense(of,als) / me af dat @indirect-question-with(of)
    softened-disagreement.2:
      say: S ik=i | V begrijp=understand | O je=your frustratie=frustration , | L2 maar=but | S2 [ ik=i ] | V2 weet=know>be | X2 niet=not | M2 [ zo=so-degree ] zeker=certain@soften-with(niet_zo_zeker) | L3 of=whether>that-clause | S3 hij=he | M3 uit=out>because-of kwaadwilligheid=malice | V3 handelde=act+PAST .
      clauses: 2=main 3=O2
      also: S V O , L2 S2 V2 X2 M2 L3 S3 V3 M3
    softened-disagreement.3:
      say: S je=you | V hebt=have>be | X misschien=perhaps>may@soften-with(misschien) [ wel=PARTICLE>quite-possibly ] | O gelijk=right-person , | L2 maar=but | V2 zou=CONDITIONAL@soften-with(zou) | S2 een=INDEFINITE meer=more verzoenende=conciliatory toon=tone | O2 ons=we | X2 niet=not | M2 verder=far+COMPARATIVE>more | V2b brengen=bring>help ?
      clauses: 2=main
      also: misschien heb je wel gelijk, maar zou een meer verzoenende toon ons niet verder brengen?
      not: hebt > bent @fixed-expression(gelijk_hebben) / heb / heeft @verb-agrees
    softened-disagreement.4:
      say: S wij=we | V zien=see | O de=DEFINITE kwestie=matter | M enigszins=slightly@soften-with(enigszins) anders=differently , | L2 aangezien=because:aangezien | S2 winstgevendheid=profitability | X2 niet=not | C2 onze=our enige=sole zorg=concern | V2 is=be .
      also:
        - L2 S2 X2 C2 V2 , V S O M
        - S V , L2 S2 X2 C2 V2 , O M
      not: enigszins anders > enigszins ander / enigszins andere @form-of-word(ander,anders) / anders enigszins @word-before-word(enigszins,anders)
    softened-disagreement.5:
      say: X misschien=perhaps@soften-with(misschien) | V vergis=mistaken:zich_vergissen | S@subject-after-verb-second ik=i | Xb me=REFLEXIVE , | L2 maar=but | S2 deze=this cijfers=figure-number | V2 lijken=seem | O2 uw=your:uw+POLITE bewering=claim-noun | X2 niet=not | V2b te=INFINITIVE onderbouwen=substantiate .
      clauses: 2=main
      also: S V Xb X , L2 S2 V2 O2 X2 V2b
    tactful-refusal.1:
      say: M2@opener-first(hoezeer) hoezeer=how+much>although | S2 ik=i | O2 uw=your:uw+POLITE genereuze=generous:genereus voorstel=proposition | X2@fixed-pair(hoezeer,ook) ook=also>no-matter | V2 waardeer=appreciate , | S ik=i | V moet=must | O het=it | X helaas=unfortunately>regret@tactful-refusal-with(helaas) | Vb afslaan=decline .
      also:
        - M2 S2 O2 X2 V2 , X V S O Vb
        - ik moet uw genereuze voorstel helaas afslaan, hoezeer ik het ook waardeer.
        - helaas moet ik uw genereuze voorstel afslaan, hoezeer ik het ook waardeer.
      not: het helaas afslaan > helaas afslaan het @second-verb-last / het jammer afslaan @word-for-this-sense(helaas,jammer) / het helaas afgeslagen @verb-form-after(moet,INFINITIVE)
    tactful-refusal.2:
      say: X@comment-first tot=to:tot onze=our>we spijt=regret:de_spijt@tactful-refusal-with(tot_onze_spijt) | V zijn=be | S@subject-after-verb-second wij=we | T dit=this jaar=year | Xb niet=not | C in_staat=able | L2 [ om=LINKER ] | O2 uw=your:uw+POLITE festival=festival | V2 te=INFINITIVE subsidiëren=subsidize .
      clauses: 2=O
      also:
        - (S V (X T) / T V S X) Xb C L2 O2 V2
        - (X V S / S V X) Xb C L2 (O2 T) V2
      not: tot onze spijt > naar onze spijt / aan onze spijt @fixed-expression(tot_onze_spijt) / tot ons spijt @possessive-agrees
    tactful-refusal.3:
      say: S jullie=your:jullie vertrouwen=trust-noun | V ontroert=touched:ontroeren | O me=i , | L2 maar=but | S2 ik=i | V2 treed=act:optreden | X2 liever=gladly+COMPARATIVE>prefer@soften-with(liever_niet) niet=not | V2b op=act:optreden+PART | C2 als=as tussenpersoon=intermediary .
      clauses: 2=main
      also:
        - S V O , L2 (S2 V2 X2 C2 / C2 V2 S2 X2) V2b
        - jullie vertrouwen ontroert me, maar liever treed ik niet op als tussenpersoon.
        - jullie vertrouwen ontroert me, maar liever treed ik niet als tussenpersoon op.
      not: liever niet > niet liever @word-before-word(liever,niet) / liever geen @word-for-this-sense(niet,geen) / lief niet @preference-with(liever)
    tactful-refusal.4:
      say: S ik=i | V zou=CONDITIONAL | O de=DEFINITE bloemlezing=anthology | M graag=gladly | Vb redigeren=edit , | L2 maar=but | X2 helaas=unfortunately@tactful-refusal-with(helaas) | V2 zit=sit>be | S2@subject-after-verb-second mijn=my agenda=schedule:de_agenda | C2 vol=full .
      clauses: 2=main
      also: (S V (O M) / M V S O) Vb , L2 (X2 V2 S2 / S2 V2 X2) C2
    tactful-refusal.5:
      say: L2 hoewel=although | S2 we=we | X2 niet=not | C2 afkerig=averse | V2 zijn=be | M2@long-phrase-last van=of>to toekomstige=future-adj samenwerking=collaboration , | V kunnen=can | S we=we | O deze=this voorwaarden=terms | X helaas=unfortunately@tactful-refusal-with(helaas) | Xb niet=not | Vb accepteren=accept .
      also:
        - L2 S2 X2 C2 (V2 M2) , V S (O X) Xb Vb
        - (S V (O X) / X V S O) Xb Vb , L2 S2 X2 C2 (V2 M2)
    story.1:
      say: S Omar=omar , | S2 die=RELATIVE | O2 zichzelf=self:zichzelf | C2 als=as een=INDEFINITE gitaarvirtuoos=guitar+virtuoso | V2 beschouwde=consider-regard+PAST , | V bood=offer+PAST | Vb aan=offer+PART | T3 elke=every avond=evening | P3 in=in Toms=tom+POSSESSIVE restaurant=restaurant | V3 te=INFINITIVE spelen=play-music .
      clauses: 2=in-S 3=O
    story.2:
      say: M2@opener-first(hoezeer) hoezeer=how+much>although | S2 ik=i | O2 je=your aanbod=offer-noun | X2@fixed-pair(hoezeer,ook) ook=also>no-matter | V2 waardeer=value-verb , | S ik=i | V kan=can | R je=your gezin=family:het_gezin | O jouw=your gezelschap=companionship | X niet=not | Vb ontnemen=deprive .
    story.3:
      say: S dat=that | V is=be | C attent=thoughtful van=of je=you , | L2 maar=but | X2 misschien=perhaps | V2 overschat=overestimate | S2@subject-after-verb-second je=you | O2 ons=our offer=sacrifice | M2 enigszins=slightly .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V bekende=confess+PAST | T uiteindelijk=eventually>finally | L2 dat=that-clause | S2 Omars=omar+POSSESSIVE weemoedige=melancholy liederen=song | T2 ooit=once-formerly>once | O2 twee=two klanten=customer | V2 aan_het=PROGRESSIVE huilen=cry hadden=AUXILIARY+PAST gemaakt=make+CAUSATIVE .
      clauses: 2=O
    story.5:
      say: T nu=now | V speelt=play-music | S Omar=omar | Tb alleen=only nog=still tegen=against>at sluitingstijd=closing-time , | L2 en=and | S2 de=DEFINITE gasten=guest | V2 gaan=disperse | T2 binnen=within enkele=a-few:enkele minuten=minute | V2b uiteen=disperse+PART .
      clauses: 2=main
  questions:
    - Waarom weigerde Tom eerst? | Omars liederen hadden klanten aan het huilen gemaakt. | Omar vroeg te veel geld. | Het restaurant was te klein.
    - Wanneer speelt Omar nu? | Tegen sluitingstijd. | Tijdens de lunch. | Alleen op verjaardagen.

literature:
  title: Literatuur
  patterns:
    setting-a-scene:
      name: Een decor schetsen
      shape:
        - P V S
        - S V P , terwijl S … V
      notes: place-first new-subject-last form-needed(PAST)
      forms:
        - staan → stond
        - liggen → lag
        - zitten → zat
    foreshadowing:
      name: Vooruitwijzen naar wat komen gaat
      shape:
        - T zou S … Vb
        - S kon niet vermoeden dat S … zou Vb
      notes: foreshadow-with(zou) second-verb-last
      forms: het zal veranderen → het zou veranderen
  sentences:
    setting-a-scene.1:
      say: S het=DEFINITE meer=lake | V glinsterde=shimmer+PAST | P in=in het=DEFINITE maanlicht=moonlight | L2 en=and | S2 een=INDEFINITE verre=distant klok=bell | V2 weergalmde=echo-verb+PAST | P2 door=through het=DEFINITE dal=valley .
      clauses: 2=main
      also: (S V P / P V S) L2 (S2 V2 P2 / P2 V2 S2)
      not: weergalmde > weergalmden @verb-agrees / weergalmd / weergalmen @form-needed(PAST)
    setting-a-scene.2:
      say: P aan=at:aan het=DEFINITE einde=end van=of de=DEFINITE boomgaard=orchard | V stond=stand+PAST@be-for-state(staan) | S@new-subject-last een=INDEFINITE sober=austere huis=house met=with een=INDEFINITE gammele=rickety houten=wooden trap=staircase .
      also: S V P
      not: stond > stonden @verb-agrees / gestaan @form-needed(PAST) / zette @word-for-this-sense(staan,zetten)
    setting-a-scene.3:
      say: P buiten=outside-adv | V raasde=blow:razen+PAST | S@new-subject-last een=INDEFINITE storm=gale , | L2 terwijl=while@accompanying-with(terwijl) | S2 de=DEFINITE reizigers=traveler | P2 binnen=inside-adv | P2b rond=around een=INDEFINITE flakkerende=flicker:flakkeren+PARTICIPLE kaars=candle | V2 bijeenkropen=huddle:bijeenkruipen+PAST .
      also:
        - (P V S / S V P) , L2 (S2 P2) (P2b V2)
        - L2 (S2 P2) (P2b V2) , V P S
    setting-a-scene.4:
      say: P hoog=high boven=over de=DEFINITE slapende=sleep+PARTICIPLE stad=town | V zat=sit+PAST>perch@be-for-state(zitten) | S een=INDEFINITE eenzame=solitary uil=owl | Pb op=on een=INDEFINITE sierlijk=ornate:sierlijk ijzeren=iron balkon=balcony .
      also:
        - P V Pb S
        - S V (P Pb)
        - P , Pb , V S
        - Pb P V S
        - Pb V (P S)
      not: zat een eenzame uil > een eenzame uil zat @verb-second / zaten een eenzame uil @verb-agrees / zette een eenzame uil @word-for-this-sense(zitten,zetten)
    setting-a-scene.5:
      say: S het=DEFINITE tij=tide | V trok=ebb:zich_terugtrekken+PAST | X zich=REFLEXIVE | Vb terug=ebb:zich_terugtrekken+PART | L2 en=and | S2 de=DEFINITE lege=empty haven=harbor | V2 rook=smell+PAST | O2 naar=to>of@verb-takes-preposition(ruiken,naar) zout=salt .
      clauses: 2=main
      also: S2 V2 O2 L2 S V X Vb
    foreshadowing.1:
      say: S ze=she | V kon=can+PAST | X niet=not | Vb vermoeden=suspect>know | L2 dat=that-clause | S2 deze=this kleinigheid=trifle | O2 de=DEFINITE loop=course-direction van=of haar=her leven=life | V2 zou=FUTURE+PAST@foreshadow-with(zou) | V2b veranderen=change .
      clauses: 2=O
      also:
        - S V X Vb L2 S2 O2 V2b V2
        - L2 S2 O2 (V2 V2b) , V S X Vb
      not: zou veranderen > zou veranderd @verb-form-after(zou,INFINITIVE) / zou te veranderen @word-not-needed(te) / zouden veranderen @verb-agrees
    foreshadowing.2:
      say: T jaren=year later=later | V zou=FUTURE+PAST@foreshadow-with(zou) | S hij=he | X zich=REFLEXIVE | O haar=her ondoorgrondelijke=inscrutable glimlach=smile-noun | Vb herinneren=remember | L2 en=and | T2@time-before-verb eindelijk=finally | O2 de=DEFINITE betekenis=meaning [ ervan=of+it>its ] | V2@verb-after-object begrijpen=understand .
      clauses: 2=main
      also: (T V S X O / S V X (T O)) Vb L2 (T2 O2) V2
    foreshadowing.3:
      say: S niemand=nobody van=of ons=we | V vermoedde=suspect+PAST@foreshadow-with(niemand_vermoedde) | T destijds=at-that-time | L2 dat=that-clause | S2 de=DEFINITE zachte=gentle regen=rain | O2 de=DEFINITE overstroming=flood van=of de=DEFINITE eeuw=century | V2 inluidde=herald+PAST .
      clauses: 2=O
      also:
        - T V S L2 S2 O2 V2
        - L2 S2 O2 V2 , V (S T)
      not: vermoedde > vermoedt @tense-matches-time / vermoedde niet @single-negative(niemand) / vermoedden @verb-agrees
    foreshadowing.4:
      say: S het=it | V zou=FUTURE+PAST@foreshadow-with(zou) | C hun=their laatste=last zomer=summer samen=together | Vb worden=become>be | T@long-phrase-last voor=before:voor de=DEFINITE breuk=rift tussen=between hun=their families=family .
      also: S V C T Vb
    foreshadowing.5:
      say: S de=DEFINITE tijd=time | V zou=FUTURE+PAST@foreshadow-with(zou) | R me=i | T uiteindelijk=eventually | Vb gelijk=vindicate:gelijk_geven geven=give>vindicate , | L2 maar=but | T2 die=that avond=evening | V2 werd=PASSIVE+PAST | S2 mijn=my waarschuwing=warning | M2 met=with hoon=derision | V2b ontvangen=receive+PARTICIPLE .
      clauses: 2=main
      also:
        - (S V R T / T V S R) Vb , L2 (T2 V2 S2 / S2 V2 T2) (M2 V2b)
        - de tijd gaf me uiteindelijk gelijk, maar die avond werd mijn waarschuwing met hoon ontvangen.
        - uiteindelijk gaf de tijd me gelijk, maar die avond werd mijn waarschuwing met hoon ontvangen.
      not: geven > gaf @one-verb-changes / gegeven @verb-form-after(zou,INFINITIVE) / te geven @word-not-needed(te)
    story.1:
      say: P over=over:over de=DEFINITE rivier=river | V lag=lie+PAST | S mist=fog , | L2 en=and | S2 een=INDEFINITE troosteloze=forlorn gestalte=figure-person | V2 zat=sit+PAST | O2 op=on>for de=DEFINITE laatste=last bus=bus | V2b te=INFINITIVE wachten=wait .
      clauses: 2=main
    story.2:
      say: S het=it | V was=be+PAST | C Leo=leo , | V2@infinitive-first piekerend=brood+PARTICIPLE | O2 over=about de=DEFINITE roman=novel | O3 die=RELATIVE | S3 negen=nine uitgevers=publisher | T3 al=already | V3 hadden=AUXILIARY+PAST afgewezen=reject+PARTICIPLE .
      clauses: 3=in-O2
    story.3:
      say: S hij=he | V liet=leave-behind+PAST | O het=DEFINITE manuscript=manuscript | P op=on het=DEFINITE bankje=bench | Vb achter=leave-behind+PART , | X2 niet=not | V2 wetend=know+PARTICIPLE | L3 dat=that-clause | S3 het=it | T3 binnen=within een=INDEFINITE week=week | V3 zou=FUTURE+PAST terugkomen=return .
      clauses: 3=O2
    story.4:
      say: S de=DEFINITE buschauffeur=bus+driver | V vond=find+PAST | O het=it , | V2 las=read:uitlezen+PAST | O2 het=it | T2 in_één_nacht=overnight | V2b uit=read:uitlezen+PART | L3 en=and | V3 gaf=give+PAST>hand-verb | O3 het=it | R3 aan=to:aan zijn=his dochter=daughter , | X3@aside-after-phrase een=INDEFINITE redacteur=editor .
      clauses: 2=main 3=main
    story.5:
      say: S het=it | V kwam=return+PAST | Vb terug=return+PART | M met=with een=INDEFINITE contract=contract en=and een=INDEFINITE briefje=note van=from de=DEFINITE chauffeur=driver , | S2 die=RELATIVE | O2 een=INDEFINITE vervolg=sequel | V2 eiste=demand+PAST .
      clauses: 2=in-M
  questions:
    - Waar liet Leo zijn manuscript achter? | Op een bankje. | In de bus. | In de bibliotheek.
    - Wie was de redacteur? | De dochter van de chauffeur. | De vrouw van de chauffeur. | Een vriendin van Mia.

layers:
  title: Lagen
  patterns:
    nested-clauses:
      name: De ene gedachte in de andere plaatsen
      shape: S V dat S die … V , … V
      notes: nested-clauses relative-after-noun verb-last-in-subclause
    the-aside:
      name: Een terloopse opmerking inlassen
      shape:
        - S V , zoals S … V , …
        - S , die overigens … V , V …
      notes: aside-after-phrase extra-information verb-second
  sentences:
    nested-clauses.1:
      say: S ik=i | V vermoed=suspect | L2 dat=that-clause | S2 de=DEFINITE man=man | S3 die=RELATIVE@nested-clauses | R3 ons=we | O3 deze=this antieke=antique klok=clock | V3 verkocht=sell+PAST , | O2 het=DEFINITE hele=whole verhaal=story over=about>of de=DEFINITE herkomst=origin | V2 heeft=AUXILIARY | V2b verzonnen=fabricate+PARTICIPLE .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 S3 R3 O3 V3 , O2 V2b V2
      not: ons deze antieke klok verkocht > verkocht ons deze antieke klok / ons verkocht deze antieke klok @verb-last-in-subclause / ons deze antieke klok verkochten @verb-agrees
    nested-clauses.2:
      say: S de=DEFINITE conservator=curator | V gaf=admit+PAST | Vb toe=admit+PART | L2 dat=that-clause | S2 de=DEFINITE vaas=vase | O3 die=RELATIVE@nested-clauses | S3 het=DEFINITE museum=museum | V3 had=AUXILIARY+PAST | V3b gekocht=buy+PARTICIPLE , | C2 een=INDEFINITE kopie=copy-imitation | V2 was=be+PAST .
      clauses: 2=O 3=in-S2
      also: S V Vb L2 S2 O3 S3 V3b V3 , C2 V2
      not: een kopie was > was een kopie @verb-last-after(dat) / hij een kopie was @word-not-needed(hij) / een kopie waren @verb-agrees
    nested-clauses.3:
      say: V weet=know | S je=you | L2 of=whether | S2 de=DEFINITE chauffeurs=driver | X3 van_wie=whose-link@nested-clauses | S3@subject-before-verb de=DEFINITE vrachtwagens=truck | T3 gisteren=yesterday | V3 botsten=collide+PAST , | T2 nog=still | P2 in=in het=DEFINITE ziekenhuis=hospital | V2 liggen=lie>be ?
      clauses: 2=O 3=in-S2
      also: V S L2 S2 X3 T3 S3 V3 , T2 P2 V2
    nested-clauses.4:
      say: S ik=i | V ben=be | C blij=glad | L2 dat=that-clause | S2 het=DEFINITE hoofdstuk=chapter | O3 dat=RELATIVE@nested-clauses | S3 mijn=my redacteur=editor | C3 overbodig=superfluous | V3 vond=find+PAST>consider-regard , | C2 de=DEFINITE favoriet=favorite van=of de=DEFINITE lezers=reader | V2 is=AUXILIARY | V2b geworden=become+PARTICIPLE .
      clauses: 2=O 3=in-S2
      also: S V C L2 S2 O3 S3 C3 V3 , C2 V2b V2
    nested-clauses.5:
      say: S artsen=doctor:de_arts | V waarschuwen=warn | L2 dat=that-clause | S2 mensen=people | S3 die=RELATIVE@nested-clauses | M3 te=too weinig=little-amount | V3 slapen=sleep , | C2 vatbaarder=prone+COMPARATIVE | V2 zijn=be | M2 voor=for>to infecties=infection .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 S3 M3 V3 , C2 M2 V2
        - S V L2 S2 S3 M3 V3 , M2 C2 V2
      not: die te weinig slapen > die slapen te weinig @verb-last-in-subclause / wie te weinig slapen @word-for-this-sense(die,wie) / die te weinig slaapt @verb-agrees
    the-aside.1:
      say: S de=DEFINITE beslissing=decision | V werd=PASSIVE+PAST , | X@aside-after-phrase het=it moet=must gezegd=say+PARTICIPLE@fixed-expression(het_moet_gezegd) [ worden=PASSIVE ] , | M te=too snel=quickly | Mb en=and zonder=without [ enig=any ] overleg=consultation | Vb genomen=take+PARTICIPLE>make .
      also:
        - (X , S V / S V , X , / S , X , V) M (Mb Vb)
        - S V M (Mb Vb) , X
        - de beslissing werd, het moet worden gezegd, te snel en zonder enig overleg genomen.
      not: gezegd worden > zeggen worden / zegt worden @form-needed(PARTICIPLE) / gezegd wordt @one-verb-changes
    the-aside.2:
      say: S mijn=my oudere=old+COMPARATIVE broer=older-brother , | S2 die=RELATIVE | X2 overigens=incidentally@extra-information | O2 lange=long toespraken=speech | V2 verafschuwt=abhor , | V sprak=speak+PAST | T bijna=almost twee=two uur=hour [ lang=long>for ] .
      clauses: 2=in-S
      also: S , S2 O2 X2 V2 , V T
    the-aside.3:
      say: S de=DEFINITE bergweg=mountain+road | V is=be , | L2 zoals=as:zoals@extra-information | S2 u=you:u+POLITE | X2 zich=REFLEXIVE | X2b@adverb-before-verb waarschijnlijk=probably | V2 herinnert=remember , | T 's_winters=in+winter | C notoir=notoriously verraderlijk=treacherous .
      also:
        - L2 S2 X2 X2b V2 , V S (T C)
        - S V (T C) , L2 S2 X2 X2b V2
        - (S V T / T V S) , L2 S2 X2 X2b V2 , C
        - S V , L2 S2 X2 X2b V2 , C T
        - S , L2 S2 X2 X2b V2 , V (T C)
      not: u zich waarschijnlijk herinnert > u waarschijnlijk herinnert @reflexive-verb(zich) / u herinnert zich waarschijnlijk @verb-last-after(zoals) / u zich waarschijnlijk herinneren @verb-agrees
    the-aside.4:
      say: S haar=her gelijkenis=resemblance met=with>to haar=her moeder=mother | V is=be , | L2@linker-first en=and@extra-information | S2 ik=i | V2 overdrijf=exaggerate | X2 niet=not , | C ronduit=really:ronduit griezelig=uncanny .
      clauses: 2=main
      also:
        - S V C , L2 S2 V2 X2
        - S , L2 S2 V2 X2 , V C
      not: ik overdrijf niet > ik niet overdrijf @verb-second / ik overdrijft niet @verb-agrees / ik overdrijf geen @word-for-this-sense(niet,geen)
    the-aside.5:
      say: S onze=our methode=method , | L2 als=if@extra-information | S2 je=you>one-general | O2 het=it | X2 [ al=PARTICLE ] | C2 een=INDEFINITE methode=method | V2 kunt=can | V2b noemen=call-name , | V@verb-after-subject was=be+PAST | T aanvankelijk=at-first:aanvankelijk | C nogal=rather lukraak=haphazard .
      also:
        - S , L2 S2 O2 X2 C2 V2b V2 , V T C
        - S V , L2 S2 O2 X2 C2 (V2 V2b) , T C
        - T V S , L2 S2 O2 X2 C2 (V2 V2b) , C
        - (S V T / T V S) C , L2 S2 O2 X2 C2 (V2 V2b)
    story.1:
      say: S Leo=leo | V vreesde=fear-verb+PAST | L2 dat=that-clause | S2 de=DEFINITE vrienden=friend | M3 op=on wie=RELATIVE | S3 zijn=his personages=character-story | V3 waren=PASSIVE+PAST geïnspireerd=inspire+PARTICIPLE , | R2 hem=he | O2 hun=their portret=portrait | V2 kwalijk=resent zouden=FUTURE+PAST nemen=resent+PART .
      clauses: 2=O 3=in-S2
    story.2:
      say: S de=DEFINITE roman=novel | V beschreef=describe+PAST , | X@aside-after-phrase het=it moet=must worden=PASSIVE toegegeven=admit+PARTICIPLE , | M uitvoerig=in-detail | O al=all hun=their eigenaardigheden=idiosyncrasy .
    story.3:
      say: X@comment-first tot=to:tot zijn=his ontsteltenis=consternation | V wilde=want+PAST>ask-request | S@subject-after-verb-second mevrouw_Novak=ms-novak , | Xb@aside-after-phrase het=DEFINITE model=model-original voor=for zijn=his hooghartige=haughty koningin=queen , | O hem=he | Vb spreken=speak>see .
    story.4:
      say: S ik=i | V vind=find>think | L2 dat=that-clause | S2 de=DEFINITE koningin=queen , | O3 die=RELATIVE | S3 iedereen=everyone | C3 moeilijk=difficult | V3 noemt=call-name , | C2 uw=your:uw+POLITE enige=sole verstandige=sensible personage=character-story | V2 is=be .
      clauses: 2=O 3=in-S2
    story.5:
      say: T daarna=then:daarna | V overhandigde=hand-verb+PAST | S ze=she | R hem=he , | M zonder=without een=INDEFINITE woord=word van=of verwijt=reproach , | O een=INDEFINITE lijst=list met=with>of veertig=forty spelfouten=spelling+mistake .
  questions:
    - Wat vond mevrouw Novak van de koningin? | Ze vond haar verstandig. | Ze vond haar wreed. | Ze vond haar saai.
    - Wat gaf ze aan Leo? | Een lijst met fouten. | Een brief van haar advocaat. | Een boek om te signeren.

near-misses:
  title: Op het nippertje
  patterns:
    deciding-factor:
      name: Noemen wat de doorslag gaf
      shape:
        - zonder … had S … Vb
        - als S er niet was geweest , had S … Vb
        - S zou … Vb , ware het niet dat S … V
      notes: were-it-not-with(zonder) were-it-not-with(ware_het_niet_dat) unreal-past-with(had)
    on-the-verge:
      name: Zeggen dat iets bijna gebeurt
      shape:
        - S staat op het punt om … te V
        - S staat op de rand van …
      notes: on-the-verge-with(op_het_punt_staan) on-the-verge-with(op_de_rand_van)
  sentences:
    deciding-factor.1:
      say: M zonder=without@were-it-not-with(zonder) de=DEFINITE jaarlijkse=annual subsidie=subsidy | V was=AUXILIARY+PAST@unreal-past-with(was) | S het=DEFINITE theater=theater | T allang=long-ago:allang | Vb gesloten=close+PARTICIPLE .
      also: S V (M T-Vb)
      not: was het theater > het theater was @verb-second / is het theater @unreal-past-with(was) / waren het theater @verb-agrees
    deciding-factor.2:
      say: L2 als=if | S2 uw=your:uw+POLITE wijze=wise raad=counsel | X2@existence-with(er) er=there:er | X2b niet=not@were-it-not-with(er_niet_was_geweest) | V2 was=AUXILIARY+PAST | V2b geweest=be+PARTICIPLE , | V had=AUXILIARY+PAST | S ik=i | O dat=that contract=contract | Vb ondertekend=sign+PARTICIPLE .
      also:
        - L2 S2 X2 X2b V2b V2 , V S O Vb
        - S V O Vb L2 S2 X2 X2b (V2 V2b)
      not: was geweest > had geweest @auxiliary-choice(geweest,zijn) / is geweest @unreal-past-with(was) / was zijn @verb-form-after(was,PARTICIPLE)
    deciding-factor.3:
      say: S mijn=my baan=job | V zou=CONDITIONAL | C perfect=perfect | Vb zijn=be , | L2 ware=be+SUBJUNCTIVE@were-it-not-with(ware_het_niet_dat) het=it niet=not dat=that-clause | S2 ik=i | T2 dagelijks=daily | O2 op=on de=DEFINITE afwas=dishes | V2 moet=must zwoegen=drudgery:zwoegen .
      also:
        - S V C Vb , L2 S2 T2 V2 O2
        - L2 S2 T2 (O2 V2) , V S C Vb
      not: ware het niet dat > waren het niet dat / ware het niet voor / ware het geen dat @fixed-expression(ware_het_niet_dat)
    deciding-factor.4:
      say: M zonder=without@were-it-not-with(zonder) de=DEFINITE opmerkelijke=remarkable behendigheid=agility van=of onze=our keeper=goalkeeper | V hadden=AUXILIARY+PAST | S we=we | O de=DEFINITE finale=final-match | Vb verloren=lose-game+PARTICIPLE .
      also:
        - S V (M O) Vb
        - S V O Vb M
    deciding-factor.5:
      say: L2 als=if | S2 hij=he>his | X2 niet=not@were-it-not-with(als_hij_niet) | C2 [ zo=so-degree ] verlegen=timid>timidity | V2 was=be+PAST , | V zou=CONDITIONAL | S iedereen=everyone | O van=of>about zijn=his aanleg=aptitude voor=for muziek=music | Vb weten=know .
      also:
        - L2 S2 X2 C2 V2 , V S Vb O
        - S V (O Vb) L2 S2 X2 C2 V2
    on-the-verge.1:
      say: S het=DEFINITE bedrijf=company | V stond=stand+PAST>be | P op=on de=DEFINITE rand=verge@on-the-verge-with(op_de_rand_van) van=of de=DEFINITE ondergang=collapse-noun | L2 toen=when-link:toen | S2 een=INDEFINITE filantroop=philanthropist | O2 de=DEFINITE>its schulden=debt | V2 betaalde=pay+PAST .
      also: L2 S2 O2 V2 , V S P
      not: op de rand van > in de rand van / op de kant van / op de rand naar @fixed-expression(op_de_rand_van)
    on-the-verge.2:
      say: S deze=this rivieren=river | V wemelden=teem+PAST | T ooit=once-formerly>formerly | O van=of>with vissen=fish | S2 die=RELATIVE | T2 nu=now | P2 op=on de=DEFINITE rand=verge@on-the-verge-with(op_de_rand_van) van=of uitsterven=extinction | V2 staan=stand>be .
      clauses: 2=in-O
      also: T V S O S2 T2 P2 V2
    on-the-verge.3:
      say: S ik=i | V stond=stand+PAST>be | C op=on het=DEFINITE punt=verge:het_punt@on-the-verge-with(op_het_punt_staan) | L2 [ om=LINKER ] | O2 mijn=my assistent=assistant | V2 te=INFINITIVE berispen=rebuke | L3 toen=when-link:toen | S3 ik=i | O3 mijn=my eigen=own fout=mistake | V3 opmerkte=notice:opmerken+PAST .
      clauses: 2=in-C
      also: L3 S3 O3 V3 , V S C L2 O2 V2
      not: op het punt > aan het punt / op punt @fixed-expression(op_het_punt_staan) / op de punt @word-for-this-sense(het_punt,de_punt)
    on-the-verge.4:
      say: T na=after jaren=year [ van=of ] giswerk=conjecture | V staan=stand>be | S wetenschappers=scientist | C op=on het=DEFINITE punt=verge:het_punt@on-the-verge-with(op_het_punt_staan) | L2 [ om=LINKER ] | O2 het=DEFINITE mysterie=mystery | V2 te=INFINITIVE ontrafelen=unravel .
      clauses: 2=in-C
      also:
        - S V T C L2 O2 V2
        - S V C L2 O2 V2 , T
      not: te ontrafelen > ontrafelen @word-needed(te) / te ontrafeld / te ontrafelend @verb-form-after(te,INFINITIVE)
    on-the-verge.5:
      say: S ze=she | V was=be+PAST | C zo=so-degree opgetogen=elated | M over=about>by het=DEFINITE nieuws=news | L2 dat=that-clause | S2 ze=she | C2 op=on het=DEFINITE punt=verge:het_punt@on-the-verge-with(op_het_punt_staan) | V2 stond=stand+PAST>be | L3 [ om=LINKER ] | M3@manner-before-verb in=in tranen=tear | V3 uit=cry:in_tranen_uitbarsten+PART te=INFINITIVE barsten=cry:in_tranen_uitbarsten .
      clauses: 3=in-C2
      also:
        - (S V M / M V S) C L2 S2 C2 V2 L3 M3 V3
        - S V C M L2 S2 C2 V2 L3 V3 M3
        - C V S M L2 S2 C2 V2 L3 M3 V3
    story.1:
      say: S Tom=tom | V stond=stand+PAST>be | C op=on het=DEFINITE punt=verge:het_punt | V2 in_slaap=fall-asleep+PART te=INFINITIVE vallen=fall-asleep | L3 toen=when-link:toen | S3 zijn=his hond=dog | M3 hysterisch=hysterically | V3 begon=begin+PAST | V3b te=INFINITIVE blaffen=bark .
      clauses: 2=in-C
    story.2:
      say: L2 omdat=because | S2 hij=he | O2 het=DEFINITE dier=animal | X2 niet=not>unable | V2 kon=can+PAST>unable kalmeren=calm-verb , | V volgde=follow+PAST | S hij=he | O het=it | M met_tegenzin=reluctantly | P naar=to het=DEFINITE restaurant=restaurant .
    story.3:
      say: P in=in de=DEFINITE keuken=kitchen | V kon=can+PAST | S een=INDEFINITE geschroeide=singe+PARTICIPLE handdoek=towel op=on het=DEFINITE hete=hot fornuis=stove | T elk=every>about-to moment=moment>about-to | Vb vlam_vatten=catch-fire .
    story.4:
      say: M zonder=without zijn=his heldhaftige=heroic hond=dog | V had=AUXILIARY+PAST | S Tom=tom | O alles=everything | Vb verloren=lose+PARTICIPLE .
    story.5:
      say: S de=DEFINITE held=hero-brave | V had=AUXILIARY+PAST | O het=DEFINITE fornuis=stove | L echter=however | Vb genegeerd=ignore+PARTICIPLE | L2 en=and | V2 staarde=stare+PAST>gaze | M2 weemoedig=wistfully | O2 naar=to>at de=DEFINITE koelkast=refrigerator .
      clauses: 2=main
  questions:
    - Wat kon elk moment vlam vatten? | Een handdoek. | Een gordijn. | Een menukaart.
    - Waar was het de hond eigenlijk om te doen? | Om de koelkast. | Om de rook. | Om een kat die buiten zat.

economy:
  title: Zuinig met woorden
  patterns:
    leaving-out-repeats:
      name: Herhalingen weglaten
      shape: S V O … , en S …
      notes: repeat-left-out parallel-halves
      forms: zij drinkt thee en ik drink koffie → zij drinkt thee en ik koffie
    former-and-latter:
      name: Op volgorde terugverwijzen
      shape:
        - … de eerste … , de laatste …
        - S en S V respectievelijk … en …
      notes: former-latter-with(de_eerste,de_laatste) respectively-with(respectievelijk)
  sentences:
    leaving-out-repeats.1:
      say: S sommige=some:sommige mensen=people | V vinden=find | O [ hun=their ] geluk=happiness | P in=in spontaniteit=spontaneity , | S2 anderen=other+PLURAL@repeat-left-out | P2 in=in een=INDEFINITE zorgvuldig=carefully:zorgvuldig geplande=plan-verb:plannen+PARTICIPLE routine=routine .
      clauses: 2=main
      not: anderen > ander @plural-form / anders @word-for-this-sense(anderen,anders) / anderen doen @word-not-needed(doen)
    leaving-out-repeats.2:
      say: S mijn=my zusje=younger-sister | V heeft=have | O aanleg=aptitude>knack | M voor=for wetenschap=science , | L2 [ en=and ] | S2 ik=i@repeat-left-out | M2@manner-after-subject voor=for koken=cooking .
      clauses: 2=main
      also: ik heb aanleg voor koken, en mijn zusje voor wetenschap.
      not: ik voor > mij voor @word-for-this-sense(ik,mij) / ik doe voor @word-not-needed(doe) / ik heb voor @repeat-left-out
    leaving-out-repeats.3:
      say: S de=DEFINITE eerste=first recensent=critic | V noemde=call-name+PAST | O de=DEFINITE roman=novel | C lyrisch=lyrical , | S2 de=DEFINITE tweede=second@repeat-left-out | C2 sentimenteel=sentimental:sentimenteel | L3 [ en=and ] | S3 de=DEFINITE derde=third | C3 saai=tedious .
      clauses: 2=main 3=main
    leaving-out-repeats.4:
      say: S we=we | V trokken=allot:uittrekken+PAST | O twee=two uur=hour | Vb uit=allot:uittrekken+PART | M voor=for>to de=DEFINITE presentatie=presentation | L2 en=and | O2@repeat-left-out slechts=only:slechts tien=ten minuten=minute | M2@parallel-halves voor=for>to vragen=question .
      clauses: 2=main
      also:
        - S V O M Vb L2 O2 M2
        - (M V S O Vb / S V O Vb M / S V M O Vb) L2 M2 O2
        - S V O M L2 O2 M2 Vb
    leaving-out-repeats.5:
      say: S ze=she | V had=AUXILIARY+PAST | O ziekte=illness | Vb kunnen=can veinzen=feign | L2 om=so-that:om | O2 de=DEFINITE vergadering=meeting | V2 te=INFINITIVE ontlopen=avoid:ontlopen , | L3 maar=but | S3 ze=she | V3 deed=do+PAST>choose | O3 het=it@stand-in-word(het) | X3 niet=not .
      clauses: 3=main
      also:
        - L2 O2 V2 V S O Vb , L3 S3 V3 O3 X3
        - S V O Vb L2 O2 V2 , L3 V3 O3 X3 ~S3
        - S V , L2 O2 V2 , O Vb , L3 S3 V3 O3 X3
      not: deed het niet > deed niet @word-needed(het) / deed niet het @pronoun-early / deed het geen @word-for-this-sense(niet,geen)
    former-and-latter.1:
      say: S ik=i | V heb=have | O een=INDEFINITE kat=cat en=and een=INDEFINITE hond=dog ; | S2 de=DEFINITE eerste=first>former-first@former-latter-with(de_eerste,de_laatste) | V2 [ is=be ] | C2 lui=lazy , | S3 de=DEFINITE laatste=last>latter | C3 energiek=energetic .
      clauses: 2=main 3=main
      not: de laatste > de laatst @adjective-ending-after(de) / de later / de laat @former-latter-with(de_eerste,de_laatste)
    former-and-latter.2:
      say: S het=DEFINITE hoofdgebouw=main+building en=and het=DEFINITE bijgebouw=annex | V hebben=have | X respectievelijk=respectively@respectively-with(respectievelijk) | O twintig=twenty en=and twaalf=twelve kamers=room .
      also:
        - het bijgebouw en het hoofdgebouw hebben respectievelijk twaalf en twintig kamers.
        - het hoofdgebouw en het bijgebouw hebben twintig respectievelijk twaalf kamers.
        - S V O , X
        - het hoofdgebouw en bijgebouw hebben respectievelijk twintig en twaalf kamers.
      not: respectievelijk > respectvol @word-for-this-sense(respectievelijk,respectvol) / respectievelijke / respectieve @word-never-changes(respectievelijk)
    former-and-latter.3:
      say: L2 als=if | S2 ik=i | V2@verb-after-subject moet=must kiezen=choose | O2@long-phrase-last tussen=between vleierij=flattery en=and openhartige=candid kritiek=criticism , | V heb=have>prefer | S ik=i | M liever=gladly+COMPARATIVE>prefer | O het=DEFINITE laatste=last>latter@former-latter-with(het_eerste,het_laatste) .
      also:
        - L2 S2 (V2 O2) , V S (M O)
        - S V M O L2 S2 (V2 O2)
      not: het laatste > het later / het late @former-latter-with(het_eerste,het_laatste) / laatste @word-needed(het)
    former-and-latter.4:
      say: S hun=their zoon=son en=and dochter=daughter | V studeren=study | X respectievelijk=respectively@respectively-with(respectievelijk) | O zoölogie=zoology en=and antropologie=anthropology .
      also:
        - hun dochter en zoon studeren respectievelijk antropologie en zoölogie.
        - hun zoon en dochter studeren zoölogie respectievelijk antropologie.
        - S V O , X
    former-and-latter.5:
      say: S we=we | V overwogen=consider+PAST | O zowel=both:zowel hout=wood als=as>and staal=steel , | L2 maar=but | S2 alleen=only het=DEFINITE laatste=last>latter@former-latter-with(het_eerste,het_laatste) | V2 was=be+PAST | C2 voldoende=sufficiently duurzaam=durable .
      clauses: 2=main
    story.1:
      say: S Tom=tom en=and Omar=omar | V deden=take-part+PAST | Vb mee=take-part+PART | O aan=to:aan de=DEFINITE soepwedstrijd=soup+contest , | S2 de=DEFINITE eerste=first>former-first | M2@manner-after-subject zelfverzekerd=confidently | L3 en=and | S3 de=DEFINITE laatste=last>latter | M3@manner-after-subject per_ongeluk=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V bracht=bring:meebrengen+PAST | O een=INDEFINITE indrukwekkende=formidable collectie=collection zeldzame=rare specerijen=spice | Vb mee=bring:meebrengen+PART , | L2 en=and | S2 Omar=omar | O2 één=one enkele=sole:enkel ui=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first tot=to:tot ieders=everyone+POSSESSIVE verbazing=amazement | V eindigden=finish-rank+PAST | S@subject-after-verb-second de=DEFINITE kok=cook-noun en=and de=DEFINITE leraar=teacher | Xb respectievelijk=respectively | C als=as tweede=second en=and eerste=first .
    story.4:
      say: S Omar=omar | V ontdekte=discover+PAST | M tot=to:tot zijn=his ontzetting=dismay>aghast | L2 dat=that-clause | S2 hij=he | O2 Toms=tom+POSSESSIVE reservepan=spare+pot | R2 naar=to de=DEFINITE jury=judge-contest:de_jury | V2 had=AUXILIARY+PAST gebracht=bring+PARTICIPLE>carry .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V nam=take:opnemen+PAST>be | O de=DEFINITE nederlaag=lose-game:de_nederlaag tegen=against>to zichzelf=self:zichzelf | M grootmoedig=magnanimous | Vb op=take:opnemen+PART , | L2 dus=so | S2 hij=he | V2 hield=keep+PAST | O2 de=DEFINITE medaille=medal | L3 en=and | S3 Omar=omar | O3 de=DEFINITE bloemen=flower .
      clauses: 2=main 3=main
  questions:
    - Waarom won Omar? | Hij serveerde per ongeluk Toms soep. | Hij gebruikte zeldzame specerijen. | De jury was dol op uien.
    - Wat mocht Omar houden? | De bloemen. | De medaille. | De pan.

the-last-word:
  title: Het laatste woord
  patterns:
    conceding-then-returning:
      name: Iets toegeven en dan terugkeren naar je eigen punt
      shape:
        - S V weliswaar … , maar S V …
        - S mag dan … Vb , maar S V …
      notes: concede-return-with(weliswaar,maar) concede-return-with(mag_dan,maar)
    all-the-more:
      name: Een reden geven die iets versterkt
      shape: S V des te C+er omdat S … V
      notes: all-the-more-with(des_te) form-needed(COMPARATIVE) verb-last-after(omdat)
      forms:
        - opmerkelijk → des te opmerkelijker
        - veel → des te meer
  sentences:
    conceding-then-returning.1:
      say: S de=DEFINITE methode=method | V is=be | X weliswaar=admittedly@concede-return-with(weliswaar,maar) | C ouderwets=outmoded:ouderwets , | L2 maar=but | S2 ze=she>it | V2 werkt=work-function | T2 nog=still [ altijd=always>still ] | M2 beter=well+COMPARATIVE | M2b dan=than elke=every>any andere=other .
      clauses: 2=main
      also:
        - X V S C , L2 S2 V2 T2 M2 M2b
        - S V X C , L2 V2 T2 M2 M2b ~S2
        - S V X C , L2 T2 V2 S2 M2 M2b
        - de methode is weliswaar ouderwets, maar ze werkt altijd nog beter dan elke andere.
        - de methode is weliswaar ouderwets, maar werkt altijd nog beter dan elke andere.
        - weliswaar is de methode ouderwets, maar ze werkt altijd nog beter dan elke andere.
      not: maar > hoewel / ondanks / terwijl @fixed-pair(weliswaar,maar)
    conceding-then-returning.2:
      say: S het=it | V is=be | C waar=true@concede-return-with(het_is_waar,toch) | L2 dat=that-clause | S2 veel=many taken=task | V2 kunnen=can | V2b worden=PASSIVE | V2c geautomatiseerd=automate+PARTICIPLE , | L3 [ maar=but ] | X3@linker-takes-first-place(toch) toch=nevertheless>but | V3 blijft=remain | S3@subject-after-verb-second [ het=DEFINITE ] menselijk=human oordeel=judgment | C3 van_het_grootste_belang=paramount .
      clauses: 2=Sb 3=main
      also:
        - S V C L2 S2 (V2 (V2b V2c) / V2c V2 V2b) , L3 (X3 V3 S3 / S3 V3 X3) C3
        - S V C L2 S2 (V2 (V2b V2c) / V2c V2 V2b) , L3 S3 V3 C3 ~X3
    conceding-then-returning.3:
      say: S hij=he | V mag=may:mogen@concede-return-with(mag_dan,maar) | X [ dan=then>PARTICLE ] | C [ een=INDEFINITE ] kluizenaar=recluse | Vb zijn=be , | L2 maar=but | S2 hij=he | V2 heeft=AUXILIARY | T2 [ nog=yet ] nooit=never | V2b geweigerd=refuse+PARTICIPLE | O3 een=INDEFINITE buur=neighbor | V3 te=INFINITIVE helpen=help .
      clauses: 2=main 3=O2
      also:
        - S V X C Vb , L2 T2 V2 S2 V2b O3 V3
        - S V X C Vb , S2 V2 T2 V2b O3 V3 ~L2
        - S V X C Vb , L2 V2 T2 V2b O3 V3 ~S2
      not: mag dan > mag toen @fixed-expression(mag_dan) / dan mag @verb-second / mogen dan @verb-agrees
    conceding-then-returning.4:
      say: S ik=i | V geef=concede@concede-return-with(ik_geef_toe,maar) | Vb toe=concede+PART | L2 dat=that-clause | S2 je=you | C2 moe=tired | V2 was=be+PAST , | L3 maar=but | S3 dat=that | V3 rechtvaardigt=excuse-verb | O3 je=your kleinerende=disparaging opmerkingen=remark | X3 [ nog=yet ] niet=not .
      clauses: 2=O 3=main
      also: S V Vb L2 S2 C2 V2 , L3 S3 V3 X3 O3
      not: geef toe > toegeef @split-verb(toegeven) / geef @word-needed(toe) / geeft toe @verb-agrees
    conceding-then-returning.5:
      say: X natuurlijk=of-course@concede-return-with(natuurlijk,maar) | V hadden=have+PAST | S@subject-after-verb-second we=we | O [ onze=our ] bedenkingen=qualm , | L2 maar=but | S2 [ het=DEFINITE ] feit=fact | V2 blijft=remain | L3 dat=that-clause | S3 het=DEFINITE plan=plan | V3 is=AUXILIARY | V3b geslaagd=succeed+PARTICIPLE .
      clauses: 2=main 3=C2
      also: (X V S / S V X) O , L2 S2 V2 L3 S3 (V3 V3b)
    all-the-more.1:
      say: S haar=her succes=success | V is=be | C des_te=all-the-more@all-the-more-with(des_te) opmerkelijker=remarkable+COMPARATIVE | L2 omdat=because | S2 ze=she | O2 niemand=nobody | V2 had=have+PAST | L3 om=LINKER | V3 na=emulate+PART te=INFINITIVE volgen=emulate .
      clauses: 3=in-O2
      also:
        - L2 S2 O2 V2 L3 V3 , V S C
        - C V S L2 S2 O2 V2 L3 V3
      not: opmerkelijker > opmerkelijk / opmerkelijkst @form-needed(COMPARATIVE) / opmerkelijkere @word-never-changes(opmerkelijker)
    all-the-more.2:
      say: S de=DEFINITE stilte=silence | V was=be+PAST | C des_te=all-the-more@all-the-more-with(des_te) verontrustender=unnerving+COMPARATIVE | L2 omdat=because | S2 het=DEFINITE huis=house | C2 vol=full kinderen=child | V2 was=be+PAST .
      also:
        - L2 S2 C2 V2 , V S C
        - C V S L2 S2 C2 V2
    all-the-more.3:
      say: S ik=i | V waardeer=value-verb | O uw=your:uw+POLITE bezoek=visit-noun | M des_te=all-the-more@all-the-more-with(des_te_meer) meer=more | L2 omdat=because | S2 u=you:u+POLITE | O2 het=it@fixed-expression(het_druk_hebben) | C2 zo=so-degree druk=busy | V2 hebt=have>be .
      also:
        - L2 S2 O2 C2 V2 , V S O M
        - (O V S M / M V S O) L2 S2 O2 C2 V2
      not: des_te meer > des_te veel / des_te meest @form-needed(COMPARATIVE) / meer des_te @word-before-word(des_te,meer)
    all-the-more.4:
      say: S de=DEFINITE fout=mistake | V is=be | C des_te=all-the-more@all-the-more-with(des_te) ironischer=ironic+COMPARATIVE | L2 omdat=because | S2 ze=she>it | P2 in=in een=INDEFINITE boek=book over=about nauwkeurigheid=accuracy | V2 staat=stand>appear .
      also:
        - S V C L2 S2 V2 P2
        - L2 S2 P2 V2 , V S C
        - omdat de fout in een boek over nauwkeurigheid staat, is ze des te ironischer.
        - C V S L2 S2 P2 V2
    all-the-more.5:
      say: S we=we | V hebben=need | O deze=this bibliotheek=library | M des_te=all-the-more@all-the-more-with(des_te) harder=hard-adv+COMPARATIVE | Vb nodig=need+PART | L2 omdat=because | X2@existence-with(er) er=PLACEHOLDER | P2@place-before-verb in=in de=DEFINITE omgeving=vicinity | S2 geen=none andere=other | V2 is=exist .
      also:
        - (S V O / O V S) M Vb L2 X2 (P2 S2 V2 / S2 (P2 V2))
        - L2 X2 (P2 S2 V2 / S2 (P2 V2)) , V S O M Vb
      not: harder > hard / hardst @form-needed(COMPARATIVE) / hardere @word-never-changes(harder)
    story.1:
      say: T tien=ten jaar=year na=after haar=her komst=arrive:de_komst naar=to>in de=DEFINITE stad=town | V nodigde=invite+PAST | S Mia=mia | O al=all haar=her vrienden=friend | Vb uit=invite+PART | P voor=for>to een=INDEFINITE diner=dinner:het_diner .
    story.2:
      say: S ik=i | V heb=AUXILIARY | O u=you-plural:u+POLITE | X weliswaar=admittedly | T vaak=often | Vb laten=CAUSATIVE wachten=wait , | L2 maar=but | T2 vanavond=tonight | V2 was=be+PAST>arrive | S2 ik=i | P2 er=there:er | C2 als=as eerste=first .
      clauses: 2=main
    story.3:
      say: S uw=your:uw+POLITE vriendschap=friendship | V is=be | C des_te=all-the-more kostbaarder=precious+COMPARATIVE | L2 omdat=because | S2 ik=i | P2 hier=here | C2 als=as vreemde=stranger:de_vreemde | V2 kwam=come+PAST .
    story.4:
      say: M volgens=in-accordance-with:volgens>by een=INDEFINITE stilzwijgende=tacit afspraak=agreement:de_afspraak | V vertelde=tell+PAST>mention | S niemand=nobody | L2 dat=that-clause | S2 Leo=leo | O2 haar=her horloge=watch-noun | M2 een=INDEFINITE uur=hour vooruit=ahead | V2 had=AUXILIARY+PAST gezet=set-clock+PARTICIPLE .
      clauses: 2=O
    story.5:
      say: S u=you:u+POLITE | V mag=may:mogen | X dan=then>PARTICLE | Xb niet=not | T altijd=always | C stipt=punctual | Vb zijn=be , | Xc lieve=dear:lief Mia=mia , | L2 maar=but | S2 u=you:u+POLITE | V2 bent=AUXILIARY | O2 het=DEFINITE wachten=wait-noun | T2 altijd=always | C2 waard=worth | V2b geweest=be+PARTICIPLE .
      clauses: 2=main
  questions:
    - Wat vierde Mia? | Dat ze tien jaar in de stad woonde. | Haar verjaardag. | Haar nieuwe studio.
    - Waarom was ze er als eerste? | Leo had haar horloge verzet. | Ze had een taxi genomen. | De anderen waren verdwaald.
