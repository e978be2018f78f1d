understatement:
  title: Underdrifter
  patterns:
    double-negative:
      name: Säga ja genom att neka motsatsen
      shape:
        - S är inte o+C
        - S saknar inte O
      notes: double-negative negation-after-verb
      forms:
        - vanlig → inte ovanlig
        - möjlig → inte omöjlig
    dry-irony:
      name: Tala med torr ironi
      shape:
        - S är knappast C
        - S är allt annat än C
        - S är inte precis C
      notes: understatement-with(knappast) fixed-expression(allt_annat_än)
  sentences:
    double-negative.1:
      say: X det=PLACEHOLDER | V är=be | Xb inte=not | C ovanligt=unusual@double-negative | L2 att=that-clause | S2 priserna=price+PLURAL+DEFINITE | V2 svänger=fluctuate | T2 [ vid=at ] den_här=this tiden=time+DEFINITE på=on>of året=year+DEFINITE .
      clauses: 2=S
      also:
        - T2 V X Xb C L2 S2 V2 / L2 S2 V2 T2 V Xb C ~X
        - X V Xb C (L2 S2 T2 / T2 L2 S2) V2 / X V T2 Xb C L2 S2 V2
      not: inte ovanligt > ovanligt inte @word-before-word(inte,ovanligt) / inte ovanlig @adjective-agrees / ingen ovanligt @word-for-this-sense(inte,ingen)
    double-negative.2:
      say: S ditt=your förslag=proposal | V saknar=lack>be+without@double-negative | X inte=not | O förtjänster=merit+PLURAL , | L2 men=but | S2 [ det=it ] | V2 behöver=need | O2 en=INDEFINITE mer=more realistisk=realistic budget=budget .
      clauses: 2=main
      not: saknar inte > inte saknar @negation-after-verb / saknar inte av @verb-takes-direct-object(sakna) / saknas inte @word-for-this-sense(saknar,saknas)
    double-negative.3:
      say: S [ en=INDEFINITE ] försoning=reconciliation mellan=between de=DEFINITE två=two familjerna=family+PLURAL+DEFINITE | V är=be | X inte=not | C omöjlig=impossible@double-negative | T ens=even:ens nu=now .
      also: X T V S C / S V X T C
    double-negative.4:
      say: S jag=i | V kan=can | X inte=not | Vb säga=say | L2 att=that-clause | S2 jag=i | X2 inte=not>none@double-negative | V2 känner=feel | O2 [ någon=any ] nostalgi=nostalgia över=over>for mina=my år=year+PLURAL som=as student=student .
      clauses: 2=O
      also: S V X Vb L2 X2 S2 V2 O2 / L2 S2 X2 V2 O2 V S X Vb
    double-negative.5:
      say: S vi=we | V är=be | X inte=not | C omedvetna=unaware+PLURAL@double-negative | M om=about>of riskerna=risk+PLURAL+DEFINITE med=with en=INDEFINITE så=so-degree>such strapatsrik=arduous resa=journey .
      also: riskerna med en så strapatsrik resa är vi inte omedvetna om.
      not: är inte omedvetna > inte är omedvetna @negation-after-verb / är inte omedveten @adjective-agrees / är ingen omedvetna @word-for-this-sense(inte,ingen)
    dry-irony.1:
      say: L2 att=INFINITIVE | V2 tappa_bort=lose:tappa_bort+INFINITIVE | O2 tre=three paraplyer=umbrella+PLURAL | T2 på=on>in en=one vecka=week | V är=be | X knappast=hardly-ironic@understatement-with(knappast) | C [ något=any ] bevis=proof på=on>of [ ett=INDEFINITE ] ofelbart=infallible minne=memory .
      clauses: 2=S
      also:
        - L2 T2 V2 O2 V X C
        - att tappa bort tre paraplyer på en vecka är knappast ett bevis på något ofelbart minne.
      not: är knappast > knappast är @verb-first-after-clause / är hårt @word-for-this-sense(knappast,hårt) / är ingen knappast @single-negative(knappast)
    dry-irony.2:
      say: S vårt=our hotell=hotel mellan=between flygplatsen=airport+DEFINITE och=and motorvägen=highway+DEFINITE | V var=be+PAST | C allt_annat_än=anything-but@understatement-with(allt_annat_än) fridfullt=tranquil .
      also: vårt hotell mellan motorvägen och flygplatsen var allt annat än fridfullt.
      not: allt_annat_än fridfullt > allt_annat_men fridfullt / allt_annat_som fridfullt @fixed-expression(allt_annat_än) / allt_annat_än fridfull @adjective-agrees
    dry-irony.3:
      say: M att_döma_av=judging-by ditt=your meddelande=message | V är=be | S korthet=brevity | X inte=not precis=exactly@understatement-with(inte_precis) | C din=your största=great-degree+SUPERLATIVE styrka=strong-point .
      also:
        - S V X C , M / S V , M , X C / M V C X S
        - C V X S , M
        - att döma av ditt meddelande är korthet inte din största styrka precis.
        - att döma av ditt meddelande är inte korthet precis din största styrka.
        - att döma av ditt meddelande är inte korthet din största styrka precis.
        - korthet är inte din största styrka precis, att döma av ditt meddelande.
    dry-irony.4:
      say: S två=two morötter=carrot+PLURAL och=and en=INDEFINITE kall=cold potatis=potato | V är=be | X knappast=hardly-ironic@understatement-with(knappast) | C någon=any överdådig=opulent middag=dinner .
      also: en kall potatis och två morötter är knappast någon överdådig middag.
      not: är knappast någon > är knappast ingen @single-negative(knappast) / knappast är någon @verb-second / är knappast något @noun-gender(middag,COMMON_GENDER)
    dry-irony.5:
      say: S hennes=her förklaring=explanation , | X@aside-after-phrase full=full av=of teknisk=technical jargong=jargon , | V var=be+PAST | C allt_annat_än=anything-but@understatement-with(allt_annat_än) upplysande=helpful:upplysande | M för=for>to en=INDEFINITE nybörjare=beginner .
      also: M V S , X , C / S , X , V M C / X V S C M
    story.1:
      say: T efter=after timmar=hour+PLURAL av=of mödosamt=painstaking arbete=work-noun | V serverade=serve+PAST | S Omar=omar | R Sara=sara | O en=INDEFINITE helt=completely svart=black födelsedagstårta=birthday+cake .
    story.2:
      say: S den=it:den | V är=be | X knappast=hardly-ironic | C något=any mästerverk=masterpiece , | L2 men=but | S2 mitten=middle+DEFINITE | V2 är=be | X2 inte=not | C2 helt=entirely utan=without smak=flavor .
      clauses: 2=main
    story.3:
      say: M förnärmad=indignant:förnärmad | V försökte=try+PAST | S Omar=omar | Vb skära=cut | O en=INDEFINITE bit=piece>slice , | L2 och=and | S2 kniven=knife+DEFINITE | V2 gick_av=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T då=then:då | V kom=come+PAST>arrive | S Tom=tom | M med=with en=INDEFINITE oklanderlig=impeccable tårta=cake , | O2 som=RELATIVE | S2 Sara=sara | V2 hade=PAST_PERFECT beställt=order+SUPINE | T2 en=one vecka=week i_förväg=beforehand .
      clauses: 2=in-M
    story.5:
      say: T efter=after tio=ten års=year+GENITIVE äktenskap=marriage , | X@aside-after-phrase älskling=dear:älskling , | V var=be+PAST | S den_här=this katastrofen=calamity+DEFINITE | Xb inte=not | C helt=wholly oväntad=unexpected .
  questions:
    - Vad hände när Omar försökte skära en bit? | Kniven gick av. | Fatet föll i golvet. | Han skadade fingret.
    - Varför hade Tom med sig en tårta? | Sara hade beställt den. | Omar hade ringt efter hjälp. | Den hade blivit över på restaurangen.

speeches:
  title: Att hålla tal
  patterns:
    rhetorical-question:
      name: Ställa en fråga som inte behöver något svar
      shape:
        - vem av oss V … ?
        - hur skulle S kunna Vb ?
        - V S verkligen att … ?
      notes: rhetorical-question verb-after-question-word
    balanced-opposites:
      name: Väga två motsatser mot varandra
      shape:
        - S V … men V …
        - inte för att V … utan för att V …
      notes: parallel-halves contrast-with(men) fixed-pair(inte,utan)
  sentences:
    rhetorical-question.1:
      say: S vem=who@rhetorical-question av=of>among oss=we+OBJECT | V har=PERFECT | T aldrig=never | Vb gett_efter=succumb+SUPINE | O för=for>to frestelsen=temptation+DEFINITE | L2 att=INFINITIVE | V2 skjuta_upp=postpone+INFINITIVE | O2 en=INDEFINITE svår=difficult uppgift=task ?
      clauses: 2=in-O
      not: oss har aldrig > vi har aldrig @form-of-word(vi,oss) / oss aldrig har @verb-after-question-word / oss som har aldrig @word-not-needed(som)
    rhetorical-question.2:
      say: O vad=what@rhetorical-question | V ska=FUTURE | S eftervärlden=posterity+DEFINITE | Vb tänka=think | Ob om=about oss=we+OBJECT | L2 om=if | S2 vi=we | V2 slösar_bort=squander | O2 allt=everything | S3 vi=we | V3 [ har=PERFECT ] ärvt=inherit+SUPINE ?
      clauses: 3=in-O2
      also: L2 S2 V2 O2 S3 V3 , O V S Vb Ob
      not: ska eftervärlden tänka > eftervärlden ska tänka @verb-after-question-word / ska tänka eftervärlden @subject-after-verb-in-question / ska eftervärlden att tänka @plain-verb-with(ska)
    rhetorical-question.3:
      say: C till=to vilken=which>what@rhetorical-question nytta=use-benefit | V är=be | S [ en=INDEFINITE ] stor=great-degree talang=talent | M@manner-after-verb utan=without uthålligheten=tenacity+DEFINITE | L2 att=INFINITIVE | V2 slutföra=finish+INFINITIVE | O2 arbetet=work-noun+DEFINITE ?
      clauses: 2=in-M
      also: M L2 V2 O2 , C V S
    rhetorical-question.4:
      say: M hur=how@rhetorical-question | V skulle=CONDITIONAL | S jag=i | Vb kunna=can | Vc tolerera=condone | O [ ett=INDEFINITE ] så=so-degree>such hjärtlöst=callous beteende=behavior | L2 och=and | X2 ändå=nevertheless | V2@verb-before-object kalla=call-name | O2 mig=self:sig | C2 läkare=doctor ?
      clauses: 2=main
      also: M V S Vb Vc O L2 V2 O2 C2 X2
    rhetorical-question.5:
      say: V tror=believe | S ni=you-plural | X verkligen=really@rhetorical-question | L2 [ att=that-clause ] | S2 rent=clean vatten=water | X2 bara=only | V2 är=be | C2 en=INDEFINITE handelsvara=commodity som=like-similar alla=all>any andra=other ?
      clauses: 2=O
      also: V (S X) L2 S2 (X2 V2) C2
      not: tror ni verkligen > verkligen ni tror @verb-first-in-question / tror ni verklig @adverb-with(-en) / tror er verkligen @subject-case(NOMINATIVE)
    balanced-opposites.1:
      say: S förtroende=trust-noun | V byggs=build+PASSIVE [ upp=up ] | T under=during många=many år=year+PLURAL | L2 men=but@parallel-halves | V2 förloras=lose+PASSIVE | T2 på=on>in [ några=a-few ] sekunder=second-time+PLURAL .
      clauses: 2=main
      not: men förloras > utan förloras @word-for-this-sense(men,utan) / men förlorar / men förlora @form-needed(PASSIVE)
    balanced-opposites.2:
      say: S berömmelse=fame | V är=be | C högljudd=loud och=and flyktig=ephemeral , | L2 medan=whereas@parallel-halves | S2 äkta=genuine vänskap=friendship | V2 är=be | C2 stillsam=quiet:stillsam och=and varaktig=lasting .
      also:
        - L2 S V C V2 S2 C2 / L2 S2 V2 C2 V S C / S2 V2 C2 , L2 S V C
        - berömmelse är flyktig och högljudd, medan äkta vänskap är varaktig och stillsam.
        - berömmelse är flyktig och högljudd, medan äkta vänskap är stillsam och varaktig.
        - berömmelse är högljudd och flyktig, medan äkta vänskap är varaktig och stillsam.
    balanced-opposites.3:
      say: S vi=we | V har=PERFECT | X inte=not | Vb kommit=come+SUPINE | L2 för_att=so-that | V2 sörja=lament+INFINITIVE | O2 det_förflutna=past-noun | L3 utan=but-rather@parallel-halves för_att=so-that | V3 förbereda=prepare+INFINITIVE [ oss=REFLEXIVE ] | O3 för=for framtiden=future+DEFINITE .
      clauses: 3=beside-2
      also: S V Vb , X L2 V2 O2 L3 V3 O3
      not: utan > men @word-for-this-sense(utan,men) / utom @word-for-this-sense(utan,utom) / än @fixed-pair(inte,utan)
    balanced-opposites.4:
      say: P i=in ensamhet=solitude@parallel-halves | V lärde=learn+PAST | S jag=i | Vb mig=REFLEXIVE>learn | Vc förstå=understand | O mig_själv=self , | L2 och=and | P2 i=in sällskap=companionship | V2 lärde=learn+PAST | S2 jag=i | V2b mig=REFLEXIVE>learn | V2c förstå=understand | O2 andra=other+PLURAL .
      clauses: 2=main
      also:
        - (P V S Vb Vc O / S V Vb Vc O P) , L2 (P2 V2 S2 V2b V2c O2 / S2 V2 V2b V2c O2 P2)
        - P V S Vb Vc O L2 P2 (V2c O2 / O2) / S V Vb Vc O P L2 (V2c O2 / O2) P2 ~V2 ~S2 ~V2b ~V2c
    balanced-opposites.5:
      say: M med=with varje=every ny=new vän=friend | V minskar=diminish | S våra=our sorger=sorrow+PLURAL , | L2 och=and@parallel-halves | S2 vår=our glädje=joy | V2 mångdubblas=multiply .
      clauses: 2=main
      also: M V S L2 V2 S2 / S V L2 S2 V2 M / M V2 S2 L2 (S V) / S V M , L2 S2 V2
      not: minskar våra sorger > våra sorger minskar @verb-second / minskar vårt sorger @possessive-agrees / minska våra sorger @form-needed(PRESENT)
    story.1:
      say: S staden=town+DEFINITE | V planerade=plan-verb+PAST | Vb att=INFINITIVE riva=demolish | O den=DEFINITE förfallna=derelict gamla=old bron=bridge+DEFINITE , | L2 så=so | S2 herr_Silva=mr-silva | V2 reste_sig=stand-up+PAST | L3 för_att=so-that | V3 tala=speak+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: S vem=who>which av=of er=you-plural+OBJECT | V lärde_sig=learn+PAST | X inte=not | Vb att=INFINITIVE fiska=fish-verb | P från=from den=that:den bron=bridge+DEFINITE | T som=as barn=child ?
    story.3:
      say: S den=it:den | V bar=carry+PAST>support | O oss=we+OBJECT | T i=in vår=our ungdom=youth , | L2 och=and | S2 vi=we | V2 måste=must stödja=support | O2 den=it:den | T2 på=on>in dess=its ålderdom=old-age .
      clauses: 2=main
    story.4:
      say: T efter=after rungande=resounding applåder=applause+PLURAL | V frågade=ask+PAST | S någon=someone | T2 hur_lång_tid=how-long:hur_lång_tid | X2 det=PLACEHOLDER | V2 skulle=CONDITIONAL ta=take-time | L3 att=INFINITIVE | V3 planera=plan-verb+INFINITIVE | O3 reparationerna=repair-noun+PLURAL+DEFINITE .
      clauses: 2=O 3=S2
    story.5:
      say: P ur=from:ur sin=his:sin väska=bag | V tog=take+PAST | S herr_Silva=mr-silva | Vb fram=PARTICLE>take | O de=DEFINITE noggranna=meticulous ritningar=technical-drawing+PLURAL | O2 som=RELATIVE | S2 han=he | V2 hade=PAST_PERFECT färdigställt=finish:färdigställa+SUPINE | T2 tjugo=twenty år=year+PLURAL tidigare=earlier .
      clauses: 2=in-O
  questions:
    - Vad påminde herr Silva sina åhörare om? | Hur de lärde sig fiska. | Hur de gick till skolan. | En stor översvämning.
    - Vad hade han i väskan? | Ritningar för reparationerna. | Foton på sin fru. | En sten från bron.

contracts:
  title: Avtal
  patterns:
    rights-and-duties:
      name: Ange rättigheter och skyldigheter
      shape:
        - S har rätt att V
        - S är skyldig att V
        - S ska Vb
      notes: formal-right-with(ha_rätt_att) formal-duty-with(vara_skyldig_att) formal-duty-with(ska)
    remote-condition:
      name: Ta höjd för ett osannolikt fall
      shape:
        - skulle S Vb … V S
        - om S mot förmodan skulle Vb … V S
      notes: remote-condition-with(skulle) verb-first-in-condition verb-first-after-clause
  sentences:
    rights-and-duties.1:
      say: S hyresgästen=tenant+DEFINITE | V har=have>be | O rätt=right-entitlement>entitled@formal-right-with(ha_rätt_att) | Vb att=INFINITIVE använda=use | Ob trädgården=garden+DEFINITE | L2 och=and | V2 är=be | C2 skyldig=obliged@formal-duty-with(vara_skyldig_att) | V2b att=INFINITIVE sköta=maintain | O2 den=it:den .
      clauses: 2=main
      also:
        - S V2 C2 V2b Ob L2 V O Vb O2
        - hyresgästen har rätt att använda och är skyldig att sköta trädgården.
      not: har rätt > är rätt / har höger / har riktig @fixed-expression(ha_rätt_att)
    rights-and-duties.2:
      say: S alla=all anställda=employee+PLURAL | V är=be | C skyldiga=obliged+PLURAL>require@formal-duty-with(vara_skyldig_att) | Vb att=INFINITIVE följa=adhere | O laboratoriets=laboratory+DEFINITE+GENITIVE strikta=stringent säkerhetsregler=safety+rule+PLURAL .
      not: skyldiga att följa > skyldig att följa @adjective-agrees / skyldiga till följa @word-for-this-sense(att,till) / skyldiga att följer @verb-form-after(att,INFINITIVE)
    rights-and-duties.3:
      say: S kontraktet=contract+DEFINITE | V föreskriver=stipulate | L2 att=that-clause | S2 vi=we | V2 ska=must:ska@formal-duty-with(ska) betala=pay | O2 varje=every faktura=invoice | T2 inom=within trettio=thirty dagar=day+PLURAL .
      clauses: 2=O
      also: S V L2 S2 T2 V2 O2
    rights-and-duties.4:
      say: M som=as enda=sole arvinge=beneficiary | V har=have | S du=you | O rätt=right-entitlement@formal-right-with(ha_rätt_att) | Vb att=INFINITIVE acceptera=accept eller=or avstå_från=refuse:avstå_från | Ob arvet=inheritance+DEFINITE .
      also:
        - S V (M O-Vb-Ob)
        - som enda arvinge har du rätt att avstå från eller acceptera arvet.
      not: har du rätt att > du har rätt att @verb-second / är du rätt att @fixed-expression(ha_rätt_att) / har du rätt av @word-for-this-sense(att,av)
    rights-and-duties.5:
      say: S varje=every deltagare=participant | V har=have | O [ en=INDEFINITE ] rätt=right-entitlement@formal-right-with(rätt_till) till=to anonymitet=anonymity , | O2 som=RELATIVE | S2 forskarna=researcher+PLURAL+DEFINITE | V2 har=have | O2b skyldighet=duty | V2b att=INFINITIVE skydda=protect .
      clauses: 2=in-O
      also: varje deltagare har rätt till anonymitet, som forskarna har en skyldighet att skydda.
    remote-condition.1:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 någon=any part=party-contract | V2b underlåta=fail-to | V2c att=INFINITIVE fullgöra=fulfill | O2 sina=its:sin avtalsenliga=contractual förpliktelser=obligation+PLURAL | V upphör=end-verb:upphöra | S avtalet=agreement+DEFINITE | T omedelbart=immediately .
      also: V2 S2 V2b V2c O2 V T S
      not: upphör avtalet > avtalet upphör @verb-first-after-clause / upphöra avtalet @form-needed(PRESENT) / att avtalet upphör @word-not-needed(att)
    remote-condition.2:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 du=you | X2 inte=not>fail-to | V2b återbetala=repay | O2 lånet=loan+DEFINITE | T2 i_tid=on-time | V tillkommer=accrue | S ytterligare=additional ränta=interest-money .
      also: V2 (S2 X2) (V2b-O2 T2) V S
      not: skulle du inte återbetala > du skulle inte återbetala @verb-first-in-condition / borde du inte återbetala @word-for-this-sense(skulle,borde) / skulle du inte att återbetala @plain-verb-with(skulle)
    remote-condition.3:
      say: L2 om=if>case | S2 en=INDEFINITE tvist=dispute | X2 mot_förmodan=unlikely:mot_förmodan@remote-condition-with(mot_förmodan) | V2 skulle=CONDITIONAL | V2b uppstå=arise | V ska=FUTURE | S en=INDEFINITE oberoende=independent expert=expert | Vb medla=mediate .
      also:
        - (L2 (S2 X2) V2 / V2 (S2 X2)) V2b V S Vb / S V Vb L2 (S2 X2) V2 V2b ~L2
        - (L2 S2 V2 / V2 S2) V2b X2 V S Vb / S V Vb L2 S2 V2 V2b X2 ~L2
    remote-condition.4:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if@remote-condition-with(skulle) | S2 [ något=any ] tvivel=doubt-noun | V2b uppstå=arise | M2 om=about målningens=painting+DEFINITE+GENITIVE äkthet=authenticity | V återbetalar=refund-verb | S vi=we | O hela=whole köpesumman=price:en_köpesumma+DEFINITE .
      also: V2 S2 M2 V2b V S O
      not: återbetalar vi > vi återbetalar @verb-first-after-clause / återbetala vi @form-needed(PRESENT) / återbetalar oss @subject-case(NOMINATIVE)
    remote-condition.5:
      say: L2 om=if | S2 köparna=buyer+PLURAL+DEFINITE | V2 skulle=CONDITIONAL@remote-condition-with(skulle) | V2b dra_sig_ur=withdraw | O2 affären=sale:en_affär+DEFINITE | V skulle=CONDITIONAL | S de=they | M oåterkalleligen=irrevocably | Vb förlora=forfeit | O sin=their:sin handpenning=deposit .
      also: (L2 S2 V2 / V2 S2) V2b O2 V S (M Vb-O) / S2 V (M Vb-O) L2 S V2 V2b O2 ~L2
    story.1:
      say: L2 innan=before:innan | S2 herr_Silva=mr-silva | V2 lämnade=leave-behind+PAST | O2 sin=his:sin katt=cat | P2 hos=at:hos>with Mia=mia | V räckte=hand-verb+PAST | S han=he | R henne=she+OBJECT | O ett=INDEFINITE detaljerat=detailed kontrakt=contract .
    story.2:
      say: S katten=cat+DEFINITE | V har=have>be | O rätt=right-entitlement>entitled | Ob till=to soffan=sofa+DEFINITE , | L2 och=and | S2 du=you | V2 är=be | C2 skyldig=obliged | V2b att=INFINITIVE servera=serve | O2 frukost=breakfast | T2 klockan=oclock fem=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition skulle=CONDITIONAL>if | S2 du=you | V2b underlåta=fail-to | V2c att=INFINITIVE vakna=wake-up | V kommer=FUTURE | S katten=cat+DEFINITE | Vb att=INFINITIVE uttrycka=express | O sitt=its:sin missnöje=grievance | M utan=without dröjsmål=delay:ett_dröjsmål .
    story.4:
      say: S Mia=mia | V lydde=obey+PAST | M plikttroget=diligently , | L2 och=and | T2 under=during en=one hel=whole vecka=week | V2 var=be+PAST | S2 hon=she | T2b aldrig=never | C2 sen=late .
      clauses: 2=main
    story.5:
      say: L2 när=when-link | S2 herr_Silva=mr-silva | V2 kom_tillbaka=return+PAST | V bönföll=beg+PAST | S hennes=her häpna=astonished kunder=client+PLURAL | R honom=he+OBJECT | L3 att=INFINITIVE | V3 förlänga=prolong+INFINITIVE | O3 kontraktet=contract+DEFINITE .
      clauses: 3=O
  questions:
    - Vad var Mia skyldig att göra enligt kontraktet? | Servera frukost klockan fem. | Vattna trädgården. | Ringa varje kväll.
    - Varför ville kunderna att kontraktet skulle förlängas? | Mia var äntligen punktlig. | Mia hade sänkt sina priser. | De tyckte om att leka med katten.

research:
  title: Forskning
  patterns:
    to-what-extent:
      name: Säga i vilken grad något stämmer
      shape:
        - S V i vilken utsträckning S V
        - S V i den mån S V
      notes: extent-with(i_vilken_utsträckning) extent-with(i_den_mån) indirect-question-order
    denying-an-inference:
      name: Avvisa en förhastad slutsats
      shape:
        - att S V betyder inte att S V
        - av det följer inte att S V
      notes: deny-inference-with(betyder_inte_att) that-clause-with(att) verb-first-after-clause
  sentences:
    to-what-extent.1:
      say: S studien=study-noun+DEFINITE | V undersöker=examine | M2 i=in>to vilken=which utsträckning=extent@extent-with(i_vilken_utsträckning) | S2 sömnbrist=sleep-noun+lack-noun | V2 påverkar=affect | O2 den=DEFINITE kognitiva=cognitive förmågan=ability+DEFINITE .
      clauses: 2=O
      not: vilken utsträckning sömnbrist påverkar > vilken utsträckning påverkar sömnbrist @indirect-question-order / vad utsträckning sömnbrist påverkar @word-for-this-sense(vilken,vad) / vilket utsträckning sömnbrist påverkar @noun-gender(utsträckning,COMMON_GENDER)
    to-what-extent.2:
      say: S vi=we | V vet=know | T@frequency-after-verb ännu=yet:ännu | X inte=not | M2 i=in>to vilken=which utsträckning=extent@extent-with(i_vilken_utsträckning) | S2 buller=noise:ett_buller | V2 hindrar=hinder | O2 kommunikationen=communication+DEFINITE mellan=between valar=whale+PLURAL .
      clauses: 2=O
      also:
        - (S V X T / T V S X) M2 S2 V2 O2 / M2 S2 V2 O2 V S (T X)
        - S V X M2 S2 V2 O2 T
      not: buller hindrar > hindrar buller @indirect-question-order / att buller hindrar @word-not-needed(att) / buller hindra @form-needed(PRESENT)
    to-what-extent.3:
      say: S en=INDEFINITE hypotes=hypothesis | V är=be | C användbar=useful | X endast=only:endast | L2 i_den_mån=extent:i_den_mån@extent-with(i_den_mån) | S2 den=it:den | V2 kan=can prövas=test-verb+PASSIVE .
      also: S V X C L2 S2 V2 / X L2 S2 V2 V S C / X L2 S V2 V S2 C
    to-what-extent.4:
      say: S jag=i | V hade=PAST_PERFECT underskattat=underestimate+SUPINE | M2 i=in>to vilken=which grad=degree@extent-with(i_vilken_grad) | S2 mina=my [ egna=own ] förutfattade_meningar=preconception+PLURAL | V2 kunde=can+PAST snedvrida=skew | O2 resultaten=result+PLURAL+DEFINITE .
      clauses: 2=O
    to-what-extent.5:
      say: M i=in>to vilken=which utsträckning=extent@extent-with(i_vilken_utsträckning) | V beror=depend | S noggrannheten=accuracy+DEFINITE i=in>of dina=your prognoser=forecast+PLURAL | O på=on lokala=local meteorologiska=meteorological data=data ?
      not: vilken > vad @word-for-this-sense(vilken,vad) / vilket / vilka @word-agrees-with(vilken,utsträckning)
    denying-an-inference.1:
      say: S [ ett=INDEFINITE ] samband=correlation mellan=between två=two saker=thing+PLURAL | V betyder=mean@deny-inference-with(betyder_inte_att) | X inte=not | L2 att=that-clause | S2 den=DEFINITE ena=one | V2 orsakar=cause | O2 den=DEFINITE andra=other .
      clauses: 2=O
      not: betyder inte att > inte betyder att @negation-after-verb / menar inte att @word-for-this-sense(betyda,mena) / betyder inte som @word-for-this-sense(att,som)
    denying-an-inference.2:
      say: L2 bara=only för=because:för_att att=that-clause | S2 en=INDEFINITE framstående=eminent professor=professor | V2 stöder=support | O2 en=INDEFINITE teori=theory | V betyder=mean@deny-inference-with(betyder_inte_att) | S [ det=it ] | X inte=not | L3 att=that-clause | S3 den=it:den | V3 är=be | C3 riktig=correct .
      clauses: 3=O
      also:
        - att en framstående professor stöder en teori betyder inte att den är riktig.
        - bara att en framstående professor stöder en teori betyder inte att den är riktig.
        - en teori är inte riktig bara för att en framstående professor stöder den.
        - L2 S2 V2 O2 V X S L3 S3 V3 C3
      not: betyder det inte > inte betyder det @verb-first-after-clause / menar det inte @word-for-this-sense(betyda,mena) / betyda det inte @form-needed(PRESENT)
    denying-an-inference.3:
      say: S förändringen=change-noun+DEFINITE | V är=be | C nästan=almost omärklig=imperceptible , | L2 men=but | M2 av=from:av det=it | V2 följer=follow-logically@deny-inference-with(av_det_följer_inte) | X2 inte=not | L3 att=that-clause | S3 vi=we | V3 kan=can ignorera=ignore | O3 den=it:den .
      clauses: 2=main 3=S2
      also: förändringen är nästan omärklig, men det följer inte att vi kan ignorera den.
    denying-an-inference.4:
      say: L2 att=that-clause | S2 de_här=this+PLURAL föremålen=artifact+PLURAL+DEFINITE | V2 hittades=find+PAST+PASSIVE | P2 här=here | V bevisar=prove@deny-inference-with(bevisar_inte_att) | X inte=not | L3 att=that-clause | S3 de=they | V3 tillverkades=make:tillverka+PAST+PASSIVE | P3 här=here .
      clauses: 2=S 3=O
      not: bevisar inte > inte bevisar @verb-first-after-clause / bevisa inte @form-needed(PRESENT) / bevisar ingen @word-for-this-sense(inte,ingen)
    denying-an-inference.5:
      say: M av=from:av så=so-degree>such magra=meager bevis=evidence+PLURAL | V kan=can | S man=one-general | X inte=not | Vb dra_slutsatsen=conclude@deny-inference-with(inte_dra_slutsatsen) | L2 att=that-clause | S2 den_här=this livsmedelstillsatsen=food-additive+DEFINITE | V2 är=be | C2 ofarlig=harmless .
      clauses: 2=O
      also: S V (X M Vb / X Vb M / M X Vb) L2 S2 V2 C2 / S V X Vb L2 S2 V2 C2 M
    story.1:
      say: S Nina=nina | V mätte=measure+PAST | M2 i=in>to vilken=which utsträckning=extent | S2 färg=color | V2 påverkar=influence-verb | O2 binas=bee+PLURAL+DEFINITE+GENITIVE beteende=behavior .
      clauses: 2=O
    story.2:
      say: S hennes=her resultat=result+PLURAL | V verkade=seem+PAST | C entydiga=unequivocal , | L2 eftersom=because | S2 nästan=almost alla=all>every bin=bee+PLURAL | V2 flög=fly+PAST | P2 till=to de=DEFINITE blå=blue blommorna=flower+PLURAL+DEFINITE vid=at>next-to Saras=sara+GENITIVE staket=fence .
    story.3:
      say: S det=DEFINITE faktum=fact | L2 att=that-clause | S2 de=they | V2 samlas=gather | P2 där=there | V bevisar=prove | X inte=not | L3 att=that-clause | S3 de=they | V3 föredrar=prefer | O3 blått=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: X det=PLACEHOLDER | V visade_sig=turn-out+PAST | L2 att=that-clause | S2 Saras=sara+GENITIVE lilla=small dotter=daughter | M2 i_smyg=surreptitiously | V2 hade=PAST_PERFECT serverat=serve+SUPINE | R2 bina=bee+PLURAL+DEFINITE | O2 sockervatten=sugar+water .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V reviderade=revise+PAST | O sin=her:sin metodik=methodology | L2 och=and | V2 tackade=thank+PAST | O2 sin=her:sin yngsta=young+SUPERLATIVE kollega=colleague | P2 i=in den=DEFINITE publicerade=publish+PARTICIPLE artikeln=article+DEFINITE .
      clauses: 2=main
  questions:
    - Varför samlades bina vid staketet? | Ett barn gav dem sockervatten. | De föredrog blå blommor. | Det blåste inte där.
    - Vem tackade Nina i sin artikel? | Saras dotter. | Sin professor. | Herr Silva.

diplomacy:
  title: Diplomati
  patterns:
    softened-disagreement:
      name: Invända försiktigt
      shape:
        - jag undrar om inte S V
        - S V kanske … , men S V
      notes: soften-with(jag_undrar_om) soften-with(kanske)
    tactful-refusal:
      name: Tacka nej taktfullt
      shape:
        - hur mycket S än V … måste S tyvärr Vb
        - S skulle gärna Vb , men tyvärr V S
      notes: tactful-refusal-with(tyvärr) tactful-refusal-with(vi_beklagar)
  sentences:
    softened-disagreement.1:
      say: X@comment-first med_all_respekt=with-all-due-respect | V undrar=wonder@soften-with(jag_undrar_om) | S jag=i | L2 om=whether | X2 [ inte=not@empty-negative(undrar_om) ] | S2 den_här=this taktiken=tactic+DEFINITE | V2 kan=may vara=be | C2 något=somewhat kontraproduktiv=counterproductive .
      clauses: 2=O
      also: (X V S / X , S V / S V , X ,) L2 (X2 S2) V2 C2 / S V L2 (X2 S2) V2 C2 , X
      not: om > att @word-for-this-sense(om,att) / som / om att @indirect-question-with(om)
    softened-disagreement.2:
      say: S jag=i | V förstår=understand | O din=your frustration=frustration , | L2 men=but | S2 [ jag=i ] | V2 är=be | X2 inte=not | C2 säker=certain@soften-with(inte_säker_på) [ på=on ] | L3 att=that-clause | S3 han=he | V3 agerade=act+PAST | M3 av=of>because-of illvilja=malice .
      clauses: 2=main 3=O2
      not: är inte säker på > inte är säker på @negation-after-verb / är inte säker till @fixed-pair(säker,på) / är inte säkert på @adjective-agrees
    softened-disagreement.3:
      say: S@subject-first du=you | V kan=may | X mycket_väl=quite-possibly@soften-with(kan_mycket_väl) | Vb ha_rätt=right-person , | L2 men=but | V2 skulle=CONDITIONAL | X2 inte=not | S2 en=INDEFINITE mer=more försonlig=conciliatory ton=tone | V2b hjälpa=help | O2 oss=we+OBJECT | M2 mer=more ?
      clauses: 2=main
      also: S V X Vb , L2 V2 S2 X2 V2b O2 M2
    softened-disagreement.4:
      say: S vi=we | V ser=see | M lite=slightly@soften-with(lite) annorlunda=differently | O på=on saken=matter+DEFINITE , | L2 eftersom=because | S2 lönsamheten=profitability+DEFINITE | X2 inte=not | V2 är=be | C2 vårt=our enda=sole intresse=concern:ett_intresse .
      also:
        - S V (M O) , L2 (S2 X2) V2 C2 / L2 (S2 X2) V2 C2 V S (M O)
        - vi ser saken lite annorlunda, eftersom lönsamheten inte är vårt enda intresse.
        - eftersom lönsamheten inte är vårt enda intresse ser vi saken lite annorlunda.
    softened-disagreement.5:
      say: S jag=i | X kanske=perhaps@soften-with(kanske) | V@verb-after-subject har=have>be | O fel=mistaken:ha_fel , | L2 men=but | S2 de_här=this+PLURAL siffrorna=figure-number+PLURAL+DEFINITE | V2 verkar=seem | X2 inte=not | V2b styrka=substantiate | O2 ditt=your påstående=claim-noun .
      clauses: 2=main
      also: (S V X / X (V S)) O , L2 S2 V2 X2 V2b O2
      not: har fel > är fel / har felaktig / fel har @fixed-expression(ha_fel)
    tactful-refusal.1:
      say: M2@opener-first(hur) hur=how>although mycket=much>although | S2 jag=i | X2 än=no-matter:än | V2 uppskattar=appreciate | O2 ditt=your generösa=generous erbjudande=proposition | V måste=must | S jag=i | X tyvärr=unfortunately>regret@tactful-refusal-with(tyvärr) | Vb tacka_nej=decline .
      also: (S V X / X V S) Vb , M2 S2 X2 V2 O2
      not: måste jag tyvärr > jag måste tyvärr / jag tyvärr måste @verb-first-after-clause / måste jag rädd @word-for-this-sense(tyvärr,rädd)
    tactful-refusal.2:
      say: S vi=we | V beklagar=regret@tactful-refusal-with(vi_beklagar) | L2 att=that-clause | S2 vi=we | X2 inte=not | V2 har=have>be | O2 möjlighet=possibility>able | V2b att=INFINITIVE subventionera=subsidize | O2b er=your:er festival=festival | T2 i_år=this+year .
      clauses: 2=O
      also:
        - S V L2 S2 (T2 X2) V2 O2 V2b O2b
        - S V L2 X2 S2 V2 O2 V2b O2b T2 / S V L2 S2 X2 V2 O2 T2 V2b O2b
        - vi beklagar att vi inte har möjlighet att i år subventionera er festival.
      not: inte har möjlighet > har inte möjlighet @negation-before-verb-in-subclause / inte är möjlighet / inte har möjlig @fixed-expression(ha_möjlighet_att)
    tactful-refusal.3:
      say: S jag=i | V är=be | C rörd=touched | M över=over>by ert=your:er förtroende=trust-noun , | L2 men=but | S2 jag=i | V2 vill=want>prefer | X2 helst=prefer:helst@soften-with(helst_inte) | X2b inte=not | V2b agera=act | C2 [ som=as ] mellanhand=intermediary .
      clauses: 2=main
      also: S V C M , L2 (X2 V2 S2 / V2 X2) X2b V2b C2 ~S2
    tactful-refusal.4:
      say: S jag=i | V skulle=CONDITIONAL | X gärna=gladly | Vb redigera=edit | O antologin=anthology+DEFINITE , | L2 men=but | X2 tyvärr=unfortunately@tactful-refusal-with(tyvärr) | V2 är=be | S2 mitt=my schema=schedule | C2 fullt=full .
      clauses: 2=main
      also: (S V X / X V S) Vb O , L2 (X2 V2 S2 C2 / S2 V2 (X2 C2))
      not: tyvärr är mitt schema > tyvärr mitt schema är / mitt schema tyvärr är @verb-second / tyvärr är min schema @possessive-agrees
    tactful-refusal.5:
      say: L2 även_om=even-if>although | S2 vi=we | X2 inte=not | V2 är=be | C2 främmande=averse:främmande | M2 för=for>to [ ett=INDEFINITE ] framtida=future-adj samarbete=collaboration | V kan=can | S vi=we | X tyvärr=unfortunately@tactful-refusal-with(tyvärr) | Xb inte=not | Vb acceptera=accept | O dessa=this:denna+PLURAL villkor=terms .
      also:
        - (S V X Xb Vb O / X V S Xb Vb O / O V S X Xb Vb) , L2 S2 X2 V2 C2 M2
        - L2 X2 S2 V2 C2 M2 V S X Xb Vb O / L2 S2 X2 V2 C2 M2 V S Xb Vb O , X
    story.1:
      say: S Omar=omar , | S2 som=RELATIVE | V2 ansåg=consider-regard+PAST | O2 sig=self:sig | V2b vara=be | C2 en=INDEFINITE virtuos=virtuoso på=on gitarr=guitar , | V erbjöd_sig=offer:erbjuda_sig+PAST | Vb att=INFINITIVE spela=play-music | P på=on>in Toms=tom+GENITIVE restaurang=restaurant | T varje=every kväll=evening .
      clauses: 2=in-S
    story.2:
      say: M2@opener-first(hur) hur=how>although mycket=much>although | S2 jag=i | X2 än=no-matter:än | V2 uppskattar=value-verb | O2 ditt=your erbjudande=offer-noun | V kan=can | S jag=i | X inte=not | Vb beröva=deprive | O din=your familj=family | Ob ditt=your sällskap=companionship .
    story.3:
      say: S det=it>that | V var=be+PAST | C omtänksamt=thoughtful av=of dig=you+OBJECT , | L2 men=but | S2 du=you | V2 överskattar=overestimate | X2 kanske=perhaps | O2 vår=our uppoffring=sacrifice | M2 en_aning=slightly:en_aning .
      clauses: 2=main
    story.4:
      say: T till_slut=finally | V erkände=confess+PAST | S Tom=tom | L2 att=that-clause | S2 Omars=omar+GENITIVE vemodiga=melancholy låtar=song+PLURAL | T2 en_gång=once | V2 hade=PAST_PERFECT fått=get+SUPINE>CAUSATIVE | O2 två=two kunder=customer+PLURAL | V2b att=INFINITIVE gråta=cry .
      clauses: 2=O
    story.5:
      say: T nu=now | V spelar=play-music | S Omar=omar | Tb bara=only vid=at stängningsdags=closing-time , | L2 och=and | S2 gästerna=guest+PLURAL+DEFINITE | V2 skingras=disperse | T2 inom=within några=a-few minuter=minute+PLURAL .
      clauses: 2=main
  questions:
    - Varför tackade Tom först nej? | Omars låtar hade fått kunder att gråta. | Omar ville ha för mycket betalt. | Restaurangen var för liten.
    - När spelar Omar nu? | Vid stängningsdags. | Vid lunch. | Bara på födelsedagar.

literature:
  title: Litteratur
  patterns:
    setting-a-scene:
      name: Måla upp en scen
      shape:
        - P V+de S
        - S V+de P , och S V+de P
      notes: place-first new-subject-last simple-form-for-progress
    foreshadowing:
      name: Antyda vad som ska komma
      shape:
        - föga anade S att S skulle Vb
        - T skulle S Vb
      notes: foreshadow-with(skulle) literary-form(föga)
  sentences:
    setting-a-scene.1:
      say: S sjön=lake+DEFINITE | V skimrade=shimmer+PAST@simple-form-for-progress | P i=in månskenet=moonlight+DEFINITE , | L2 och=and | S2 en=INDEFINITE avlägsen=distant klocka=bell | V2 ekade=echo-verb+PAST | P2 genom=through dalen=valley+DEFINITE .
      clauses: 2=main
      also: (S V P / P V S) , L2 (S2 V2 P2 / P2 V2 S2) / S2 V2 P2 , L2 S V P
      not: skimrade > var skimrande / skimrat / skimra @simple-form-for-progress
    setting-a-scene.2:
      say: P i=in>at änden=end:en_ände+DEFINITE av=of fruktträdgården=orchard+DEFINITE | V stod=stand+PAST@verb-before-new-subject | S@new-subject-last ett=INDEFINITE stramt=austere hus=house med=with [ en=INDEFINITE ] ranglig=rickety trätrappa=wooden+staircase .
      also: S V P
      not: stod > ställde @transitive-pair(stå,ställa) / stått / stående @form-needed(PAST)
    setting-a-scene.3:
      say: P ute=outside-adv@place-first | V blåste=blow+PAST | S en=INDEFINITE storm=gale , | L2 medan=while | S2 resenärerna=traveler+PLURAL+DEFINITE | P2 [ där=there ] inne=inside-adv | V2 kurade=huddle+PAST | P2b runt=around ett=INDEFINITE fladdrande=flicker:fladdra+PARTICIPLE ljus=candle .
      also:
        - (P V S / S V P) , L2 S2 (P2 V2 P2b / V2 (P2 P2b)) / L2 S2 P2 V2 P2b V S P
        - där ute blåste en storm, medan resenärerna inne kurade runt ett fladdrande ljus.
        - där ute blåste en storm, medan resenärerna kurade inne runt ett fladdrande ljus.
    setting-a-scene.4:
      say: P högt=high-adv>high över=over den=DEFINITE sovande=sleep+PARTICIPLE staden=town+DEFINITE | V satt=perch+PAST@verb-before-new-subject | S en=INDEFINITE ensam=solitary uggla=owl | Pb på=on en=INDEFINITE sirlig=ornate järnbalkong=iron+balcony .
      also: S V (P Pb) / (Pb P) V S / Pb V S P
      not: satt en ensam uggla > en ensam uggla satt @verb-second / satte en ensam uggla @transitive-pair(sitta,sätta) / suttit en ensam uggla @form-needed(PAST)
    setting-a-scene.5:
      say: S tidvattnet=tide+DEFINITE | V drog=ebb+PAST@simple-form-for-progress sig=REFLEXIVE tillbaka=back , | L2 och=and | S2 den=DEFINITE tomma=empty hamnen=harbor+DEFINITE | V2 luktade=smell+PAST | O2 [ av=of ] salt=salt .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V
    foreshadowing.1:
      say: X@emphasis-first föga=little-amount:föga>not@literary-form(föga) | V anade=suspect:ana+PAST>know | S hon=she | L2 att=that-clause | S2 denna=this:denna bagatell=trifle | V2 skulle=FUTURE+PAST@foreshadow-with(skulle) ändra=change | O2 riktningen=course-direction+DEFINITE på=on>of hennes=her liv=life .
      clauses: 2=O
      also: S V X L2 S2 V2 O2
      not: föga anade hon > föga hon anade / hon föga anade @verb-second / liten anade hon @word-for-this-sense(föga,liten)
    foreshadowing.2:
      say: T flera=several år=year+PLURAL senare=later | V skulle=FUTURE+PAST@foreshadow-with(skulle) | S han=he | Vb minnas=remember | O hennes=her outgrundliga=inscrutable leende=smile-noun | L2 och=and | T2@adverb-before-verb till_slut=finally | V2@verb-before-object förstå=understand | O2 dess=its innebörd=meaning .
      clauses: 2=main
      also: (T V S Vb O / S V (T Vb-O)) L2 (T2 V2-O2)
      not: skulle han minnas > han skulle minnas @verb-second / skulle han minns / skulle han att minnas @plain-verb-with(skulle)
    foreshadowing.3:
      say: S ingen=nobody av=of oss=we+OBJECT | V anade=suspect:ana+PAST | T då=at-that-time | L2 att=that-clause | S2 det=DEFINITE stilla=gentle:stilla regnet=rain+DEFINITE | V2 förebådade=herald+PAST@foreshadow-with(förebåda) | O2 århundradets=century+DEFINITE+GENITIVE översvämning=flood .
      clauses: 2=O
      also: T V S L2 S2 V2 O2 / L2 S2 V2 O2 V S T
    foreshadowing.4:
      say: S det=it | V skulle=FUTURE+PAST@foreshadow-with(skulle) | Vb bli=become>be | C deras=their sista=last sommar=summer tillsammans=together | T före=before brytningen=rift+DEFINITE mellan=between deras=their familjer=family+PLURAL .
      not: skulle bli > var att bli @foreshadow-with(skulle) / skulle blir / skulle att bli @plain-verb-with(skulle)
      also: det var deras sista sommar tillsammans före brytningen mellan deras familjer.
    foreshadowing.5:
      say: S tiden=time+DEFINITE | V skulle=FUTURE+PAST@foreshadow-with(skulle) | T så_småningom=eventually | Vb ge=give>vindicate | R mig=i+OBJECT | O rätt=vindicate+PART , | L2 men=but | T2 den=that:den kvällen=evening+DEFINITE | V2 möttes=receive:möta+PAST+PASSIVE | S2 min=my varning=warning | M2 med=with hån=derision .
      clauses: 2=main
      also: (S V (T Vb-R-O) / T V S Vb R O) , L2 (T2 V2 S2 M2 / S2 V2 (M2 T2))
    story.1:
      say: S dimman=fog+DEFINITE | V låg=lie+PAST | P över=over floden=river+DEFINITE , | L2 och=and | S2 en=INDEFINITE övergiven=forlorn gestalt=figure-person | V2 satt=sit+PAST | V2b och=and väntade=wait+PAST | O2 på=on>for sista=last bussen=bus+DEFINITE .
      clauses: 2=main
    story.2:
      say: S det=it | V var=be+PAST | C Leo=leo , | S2 som=RELATIVE | V2 grubblade=brood+PAST | O2 över=over>about romanen=novel+DEFINITE | O3 som=RELATIVE | S3 nio=nine förlag=publisher+PLURAL | T3 redan=already | V3 hade=PAST_PERFECT refuserat=reject:refusera+SUPINE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S han=he | V lämnade=leave-behind+PAST | O manuset=manuscript+DEFINITE | P på=on bänken=bench+DEFINITE | L2 utan=without>not att=INFINITIVE | V2 ana=suspect:ana+INFINITIVE>know | L3 att=that-clause | S3 det=it | V3 skulle=FUTURE+PAST komma_tillbaka=return | T3 inom=within en=one vecka=week .
      clauses: 3=O2
    story.4:
      say: S bussföraren=bus+driver+DEFINITE | V hittade=find+PAST | O det=it , | V2 läste=read+PAST | O2 det=it | T2 på_en_natt=overnight | L3 och=and | V3 gav=give+PAST>hand-verb | O3 det=it | R3 till=to sin=his:sin dotter=daughter , | S4 som=RELATIVE | V4 var=be+PAST | C4 redaktör=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S det=it | V kom_tillbaka=return+PAST | M med=with ett=INDEFINITE kontrakt=contract och=and en=INDEFINITE lapp=note från=from föraren=driver+DEFINITE , | S2 som=RELATIVE | V2 krävde=demand+PAST | O2 en=INDEFINITE uppföljare=sequel .
      clauses: 2=in-M
  questions:
    - Var lämnade Leo sitt manus? | På en bänk. | På bussen. | På biblioteket.
    - Vem var redaktören? | Förarens dotter. | Förarens fru. | En vän till Mia.

layers:
  title: Lager på lager
  patterns:
    nested-clauses:
      name: Lägga en tanke inuti en annan
      shape: S V att S som V … V O
      notes: nested-clauses that-clause-with(att) relative-with(som)
    the-aside:
      name: Skjuta in en kommentar
      shape:
        - S V , som S V , C
        - S , om man nu V … , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S jag=i | V misstänker=suspect | L2 [ att=that-clause ] | S2 mannen=man+DEFINITE | S3 som=RELATIVE@nested-clauses | V3 sålde=sell+PAST | R3 oss=we+OBJECT | O3 den_här=this antika=antique klockan=clock+DEFINITE | V2 hittade_på=fabricate+PAST | O2 hela=whole berättelsen=story+DEFINITE om=about>of dess=its ursprung=origin .
      clauses: 2=O 3=in-S2
      not: som sålde > sålde @word-needed(som) / vem sålde @word-for-this-sense(som,vem) / som han sålde @word-not-needed(han)
    nested-clauses.2:
      say: S intendenten=curator+DEFINITE | V erkände=admit+PAST | L2 att=that-clause | S2 vasen=vase+DEFINITE | O3 [ som=RELATIVE@nested-clauses ] | S3 museet=museum+DEFINITE | V3 [ hade=PAST_PERFECT ] köpt=buy+SUPINE | V2 var=be+PAST | C2 en=INDEFINITE kopia=copy-imitation .
      clauses: 2=O 3=in-S2
      not: museet hade köpt > hade museet köpt @subject-before-verb / museet köpt hade @word-before-word(hade,köpt) / museet hade köpt den @word-not-needed(den)
    nested-clauses.3:
      say: V vet=know | S du=you | L2 om=whether | S2 förarna=driver+PLURAL+DEFINITE | S3 vars=whose-link@nested-clauses lastbilar=truck+PLURAL | V3 krockade=collide+PAST | T3 i_går=yesterday | T2 fortfarande=still | V2 ligger=lie>be | P2 på=on>in sjukhus=hospital ?
      clauses: 2=O 3=in-S2
      also: V S L2 S2 S3 V3 T3 V2 P2 T2
      not: vars > vems @word-for-this-sense(vars,vems) / som / deras @whose-with(vars)
    nested-clauses.4:
      say: S jag=i | V är=be | C glad=glad | L2 att=that-clause | S2 kapitlet=chapter+DEFINITE | O3 [ som=RELATIVE@nested-clauses ] | S3 min=my redaktör=editor | V3 ansåg=consider-regard+PAST [ vara=be ] | C3 överflödigt=superfluous | V2 blev=become+PAST | C2 läsarnas=reader+PLURAL+DEFINITE+GENITIVE favorit=favorite .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S läkare=doctor+PLURAL | V varnar=warn [ för=for ] | L2 att=that-clause | S2 människor=people | S3 som=RELATIVE@nested-clauses | V3 sover=sleep | M3 för=too lite=little-amount | V2 är=be | C2 mer=more mottagliga=prone | M2 för=for>to infektioner=infection+PLURAL .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S beslutet=decision+DEFINITE | V fattades=make:fatta+PAST+PASSIVE , | X@aside-after-phrase det=it måste=must sägas=say+PASSIVE@extra-information , | M för=too snabbt=quickly | Mb och=and utan=without [ något=any ] samråd=consultation .
      also:
        - S , X , V M Mb / S V M Mb , X / X , S V M Mb
        - beslutet fattades, det måste sägas, utan något samråd och för snabbt.
      not: måste sägas > måste säga @form-needed(PASSIVE) / måste sägs / måste sades @plain-verb-with(måste)
    the-aside.2:
      say: S min=my storebror=older-brother , | S2 som=RELATIVE | X2 för_övrigt=incidentally@extra-information | V2 avskyr=abhor | O2 långa=long tal=speech+PLURAL , | V talade=speak+PAST | T@duration-after-verb [ i=for-duration ] nästan=almost två=two timmar=hour+PLURAL .
      clauses: 2=in-S
      also:
        - T V S , S2 X2 V2 O2 / S , S2 V2 O2 X2 , V T
        - min storebror, som för övrigt avskyr långa tal, talade nästan i två timmar.
    the-aside.3:
      say: S bergsvägen=mountain+road+DEFINITE | V är=be , | L2 som=as@extra-information | S2 du=you | X2 troligen=probably | V2 minns=remember , | C notoriskt=notoriously förrädisk=treacherous | T på=on>in vintern=winter+DEFINITE .
      also:
        - L2 S2 X2 V2 V S C T / S , L2 S2 X2 V2 , V C T / S V C T , L2 S2 X2 V2 / T V S , L2 S2 X2 V2 , C / T V S C , L2 S2 X2 V2
        - L2 S2 X2 V2 V S T C / S V , L2 S2 X2 V2 , T C
      not: som du troligen minns > som du minns troligen @adverb-before-verb / som minns du troligen @subject-before-verb / hur du troligen minns @word-for-this-sense(som,hur)
    the-aside.4:
      say: S hennes=her likhet=resemblance med=with>to sin=her:sin mamma=mother | V är=be , | L2@extra-information och=and | S2 jag=i | V2 överdriver=exaggerate | X2 inte=not , | C rent_av=really:rent_av kuslig=uncanny .
      clauses: 2=main
      also: S , L2 S2 V2 X2 , V C / S V C , L2 S2 V2 X2
    the-aside.5:
      say: S vår=our metod=method , | L2 om=if@extra-information | S2 man=one-general | X2 [ nu=now>EMPHASIS ] | V2 kan=can kalla=call-name | O2 den=it:den | C2 [ en=INDEFINITE ] metod=method , | V@verb-after-subject var=be+PAST | C ganska=rather planlös=haphazard | T i_början=at-first .
      also: S , L2 S2 X2 V2 O2 C2 , V T C / T V S , L2 S2 X2 V2 O2 C2 , C / (S V (C T) / T V S C) , L2 S2 X2 V2 O2 C2 / S V , L2 S2 X2 V2 O2 C2 , C T
      not: man nu kan kalla > kan man nu kalla @subject-before-verb / man nu kan kallar @plain-verb-with(kan) / nu kan kalla @word-needed(man)
    story.1:
      say: S Leo=leo | V befarade=fear-verb+PAST | L2 att=that-clause | S2 vännerna=friend+PLURAL+DEFINITE | S3 som=RELATIVE | V3 hade=PAST_PERFECT inspirerat=inspire+SUPINE | O3 till=to hans=his romanfigurer=character-story+PLURAL | V2 skulle=FUTURE+PAST ta_illa_upp=resent | O2 över=over sina=their:sin porträtt=portrait+PLURAL .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romanen=novel+DEFINITE | V beskrev=describe+PAST , | X@aside-after-phrase det=it måste=must erkännas=admit+PASSIVE , | O alla=all deras=their egenheter=idiosyncrasy+PLURAL | M i_detalj=in-detail .
    story.3:
      say: M till=to hans=his bestörtning=consternation | V bad=ask-request+PAST | S fru_Novak=ms-novak , | X@aside-after-phrase förebilden=model-original+DEFINITE till=to>for hans=his högdragna=haughty drottning=queen , | Vb att=INFINITIVE få=may-allowed träffa=meet>see | O honom=he+OBJECT .
    story.4:
      say: S jag=i | V tycker=think:tycka | L2 att=that-clause | S2 drottningen=queen+DEFINITE , | O3 som=RELATIVE | S3 alla=everyone | V3 kallar=call-name | C3 besvärlig=difficult:besvärlig , | V2 är=be | C2 din=your enda=sole förnuftiga=sensible romanfigur=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T sedan=then | V räckte=hand-verb+PAST | S hon=she | R honom=he+OBJECT , | M utan=without ett=INDEFINITE ord=word av=of förebråelse=reproach , | O en=INDEFINITE lista=list med=with>of fyrtio=forty stavfel=spelling+mistake:ett_fel+PLURAL .
  questions:
    - Vad tyckte fru Novak om drottningen? | Att hon var förnuftig. | Att hon var grym. | Att hon var tråkig.
    - Vad gav hon Leo? | En lista med fel. | Ett brev från sin advokat. | En bok att signera.

near-misses:
  title: Nära ögat
  patterns:
    deciding-factor:
      name: Ange vad som var avgörande
      shape:
        - vore det inte för … skulle S Vb
        - om det inte hade varit för … hade S Vb+t
      notes: were-it-not-with(vore_det_inte_för) verb-first-in-condition unreal-result-with(skulle)
    on-the-verge:
      name: Vara mycket nära att hända
      shape:
        - S är nära att V
        - S är på vippen att V
        - S är på gränsen till …
      notes: on-the-verge-with(nära_att) fixed-expression(på_gränsen_till)
  sentences:
    deciding-factor.1:
      say: V2@verb-first-in-condition vore=be+SUBJUNCTIVE@were-it-not-with(vore_det_inte_för) | S2 det=PLACEHOLDER | X2 inte=not | M2 för=for det=DEFINITE årliga=annual bidraget=subsidy+DEFINITE | V skulle=CONDITIONAL | S teatern=theater+DEFINITE | Vb [ ha=PERFECT ] stängt=close+SUPINE | T för_länge_sedan=long-ago .
      also: V2 S2 X2 M2 V S T Vb / S V (Vb T) , V2 S2 X2 M2
      not: vore det inte för > det vore inte för @verb-first-in-condition / är det inte för @subjunctive-for-unreal / vore det inte till @fixed-expression(vore_det_inte_för)
    deciding-factor.2:
      say: L2 om=if | S2 det=PLACEHOLDER | X2 inte=not | V2 hade=PAST_PERFECT | V2b varit=be+SUPINE@were-it-not-with(om_det_inte_hade_varit_för) | M2 för=for ditt=your kloka=wise råd=counsel | V hade=PAST_PERFECT>CONDITIONAL | S jag=i | Vb skrivit_under=sign+SUPINE | O det_där=that kontraktet=contract+DEFINITE .
      also:
        - (L2 S2 X2 / V2 S2 X2) V2b M2 V S Vb O / S V Vb O L2 S2 (X2 V2 / X2) V2b M2 ~L2 ~V2
        - L2 X2 S2 (V2 V2b / V2b) M2 V S Vb O / S V Vb O L2 X2 S2 (V2 V2b / V2b) M2 ~V2
      not: inte hade varit > hade inte varit @negation-before-verb-in-subclause / inte har varit @unreal-past-with(hade) / inte hade vara @verb-form-after(hade,SUPINE)
    deciding-factor.3:
      say: V2@verb-first-in-condition vore=be+SUBJUNCTIVE@were-it-not-with(vore_det_inte_för) | S2 det=PLACEHOLDER | X2 inte=not | M2 för=for det=DEFINITE dagliga=daily slitet=drudgery+DEFINITE med=with>of disken=dishes+DEFINITE | V skulle=CONDITIONAL | S mitt=my jobb=job | Vb vara=be | C perfekt=perfect .
      also: S V Vb C , V2 S2 X2 M2
    deciding-factor.4:
      say: M utan=without@were-it-not-with(utan) vår=our målvakts=goalkeeper+GENITIVE anmärkningsvärda=remarkable smidighet=agility | V hade=PAST_PERFECT>CONDITIONAL | S vi=we | Vb förlorat=lose-game+SUPINE | O finalen=final-match+DEFINITE .
      also: S V (Vb-O M)
      not: hade vi förlorat > vi hade förlorat @verb-second / hade vi förlora / hade vi förlorar @verb-form-after(hade,SUPINE)
    deciding-factor.5:
      say: L2 om=if | S2 det=PLACEHOLDER | X2 inte=not | V2 vore=be+SUBJUNCTIVE@were-it-not-with(om_det_inte_vore_för) | M2 för=for hans=his blyghet=timidity | V skulle=CONDITIONAL | S alla=everyone | Vb känna_till=know:känna_till | O hans=his fallenhet=aptitude för=for musik=music .
      also:
        - S V Vb O L2 S2 X2 V2 M2 / V2 S2 X2 M2 V S Vb O ~L2
        - L2 X2 S2 V2 M2 V S Vb O / S V Vb O L2 X2 S2 V2 M2
    on-the-verge.1:
      say: S företaget=company+DEFINITE | V var=be+PAST | C på=on gränsen=verge+DEFINITE@on-the-verge-with(på_gränsen_till) till=to>of kollaps=collapse-noun | L2 när=when-link | S2 en=INDEFINITE filantrop=philanthropist | V2 betalade=pay+PAST | O2 dess=its skulder=debt+PLURAL .
      also: L2 S2 V2 O2 V S C / L2 S V C V2 S2 O2
      not: på gränsen till > på gräns till / i gränsen till / på gränsen om @fixed-expression(på_gränsen_till)
    on-the-verge.2:
      say: S de_här=this+PLURAL floderna=river+PLURAL+DEFINITE | V vimlade=teem+PAST | T förr=formerly | O av=of>with fiskar=fish+PLURAL | S2 som=RELATIVE | T2 nu=now | V2 är=be | C2 på=on gränsen=verge+DEFINITE@on-the-verge-with(på_gränsen_till) till=to>of utrotning=extinction .
      clauses: 2=in-O
      also: T V S O S2 T2 V2 C2 / (S V T / T V S) O S2 V2 C2 T2
    on-the-verge.3:
      say: S jag=i | V var=be+PAST | C på_vippen=verge:på_vippen@on-the-verge-with(på_vippen_att) | Vb att=INFINITIVE tillrättavisa=rebuke | O min=my assistent=assistant | L2 när=when-link | S2 jag=i | V2 märkte=notice+PAST | O2 mitt=my eget=own misstag=mistake .
      also: L2 S2 V2 O2 V S C Vb O / L2 S V C Vb O V2 S2 O2
      not: att tillrättavisa > av tillrättavisa @verb-linker(att) / att tillrättavisade / att tillrättavisande @verb-form-after(att,INFINITIVE)
    on-the-verge.4:
      say: T efter=after år=year+PLURAL av=of gissningar=conjecture+PLURAL | V är=be | S forskarna=scientist+PLURAL+DEFINITE | C nära=near>verge@on-the-verge-with(nära_att) | Vb att=INFINITIVE lösa=unravel | O mysteriet=mystery+DEFINITE .
      also: S V (T C-Vb-O)
      not: att lösa > lösa @word-needed(att) / att löser / att lösande @verb-form-after(att,INFINITIVE)
    on-the-verge.5:
      say: S hon=she | V var=be+PAST | C så=so-degree överlycklig=elated | M över=over>by nyheten=news+DEFINITE | L2 att=that-clause | S2 hon=she | V2 var=be+PAST | C2 nära=near>verge@on-the-verge-with(nära_att) | V2b att=INFINITIVE [ börja=begin ] gråta=cry>tear .
    story.1:
      say: S Tom=tom | V var=be+PAST | C nära=near>verge | Vb att=INFINITIVE somna=fall-asleep | L2 när=when-link | S2 hans=his hund=dog | V2 började=begin+PAST | V2b skälla=bark | M2 hysteriskt=hysterically .
    story.2:
      say: L2 eftersom=because | S2 han=he | X2 inte=not>unable | V2 kunde=can+PAST>unable | V2b lugna=calm-verb | O2 djuret=animal+DEFINITE | V följde=follow+PAST | S han=he | M motvilligt=reluctantly | O efter=after det=it | P till=to restaurangen=restaurant+DEFINITE .
    story.3:
      say: P i=in köket=kitchen+DEFINITE | V var=be+PAST | S en=INDEFINITE svedd=singe+PARTICIPLE handduk=towel på=on den=DEFINITE heta=hot spisen=stove+DEFINITE | C på_väg_att=about-to | Vb fatta_eld=catch-fire .
    story.4:
      say: V2@verb-first-in-condition hade=PAST_PERFECT | S2 det=PLACEHOLDER | X2 inte=not | V2b varit=be+SUPINE | M2 för=for hans=his hjältemodiga=heroic hund=dog | V hade=PAST_PERFECT>CONDITIONAL | S Tom=tom | Vb förlorat=lose+SUPINE | O allt=everything .
    story.5:
      say: S hjälten=hero-brave+DEFINITE | V hade=PAST_PERFECT | L dock=however | Vb ignorerat=ignore+SUPINE | O spisen=stove+DEFINITE | L2 och=and | V2 betraktade=gaze+PAST | M2 längtansfullt=wistfully | O2 kylskåpet=refrigerator+DEFINITE .
      clauses: 2=main
  questions:
    - Vad var på väg att fatta eld? | En handduk. | En gardin. | En meny.
    - Vad var hunden egentligen intresserad av? | Kylskåpet. | Röken. | En katt utanför.

economy:
  title: Med få ord
  patterns:
    leaving-out-repeats:
      name: Utelämna det som upprepas
      shape: S V O , och S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Syfta tillbaka i tur och ordning
      shape:
        - den förra … och den senare …
        - … respektive …
      notes: former-latter-with(den_förra,den_senare) respectively-with(respektive)
      forms: den senare → det senare, de senare
  sentences:
    leaving-out-repeats.1:
      say: S vissa=some:vissa [ människor=people ] | V finner=find:finna | O lyckan=happiness+DEFINITE | P i=in spontanitet=spontaneity , | L2 [ och=and ] | S2 andra=other+PLURAL@repeat-left-out | P2 i=in en=INDEFINITE noga=carefully:noga planerad=plan-verb+PARTICIPLE rutin=routine .
      clauses: 2=main
      not: andra i > annan i @plural-form / andras i @subject-case(NOMINATIVE) / andra gör i @word-not-needed(gör)
    leaving-out-repeats.2:
      say: S min=my lillasyster=younger-sister | V har=have | O fallenhet=knack | Ob för=for naturvetenskap=science | L2 och=and | S2 jag=i@repeat-left-out | O2 för=for matlagning=cooking .
      clauses: 2=main
      also: S2 V O O2 L2 S Ob
      not: jag för > mig för @subject-case(NOMINATIVE) / jag gör för @word-not-needed(gör) / jag av @fixed-pair(fallenhet,för)
    leaving-out-repeats.3:
      say: S den=DEFINITE första=first kritikern=critic+DEFINITE | V kallade=call-name+PAST | O romanen=novel+DEFINITE | C lyrisk=lyrical , | S2 den=DEFINITE andra=second@repeat-left-out | C2 sentimental=sentimental | L3 och=and | S3 den=DEFINITE tredje=third | C3 långtråkig=tedious .
      clauses: 2=main 3=main
      not: sentimental > sentimentalt / sentimentala @word-agrees-with(sentimental,romanen) / gjorde sentimental @word-not-needed(gjorde)
    leaving-out-repeats.4:
      say: S vi=we | V avsatte=allot+PAST | O två=two timmar=hour+PLURAL | M till=to presentationen=presentation+DEFINITE | L2 och=and | O2@repeat-left-out bara=only tio=ten minuter=minute+PLURAL | M2@parallel-halves till=to frågor=question+PLURAL .
      clauses: 2=main
      also: (M V S O / S V O M / O V S M) L2 (M2 O2)
    leaving-out-repeats.5:
      say: S hon=she | V hade=PAST_PERFECT | Vb kunnat=can+SUPINE spela=feign:spela | C sjuk=sick>illness | L2 för_att=so-that | V2 slippa=avoid:slippa+INFINITIVE | O2 mötet=meeting+DEFINITE , | L3 men=but | S3 [ hon=she ] | V3 valde=choose+PAST | V3b att=INFINITIVE låta_bli=not:låta_bli@repeat-left-out .
      clauses: 3=main
      also:
        - L2 V2 O2 V S Vb C , L3 S3 V3 V3b
        - S V , L2 V2 O2 , Vb C , L3 S3 V3 V3b
    former-and-latter.1:
      say: S jag=i | V har=have | O en=INDEFINITE katt=cat och=and en=INDEFINITE hund=dog , | S2 den=DEFINITE förra=former-first@former-latter-with(den_förra,den_senare) | C2 lat=lazy | L3 och=and | S3 den=DEFINITE senare=latter | C3 energisk=energetic .
      clauses: 2=main 3=main
      not: den senare > det senare @noun-gender(hund,COMMON_GENDER) / den sena @former-latter-with(den_förra,den_senare) / den senare en @word-not-needed(en)
    former-and-latter.2:
      say: S huvudbyggnaden=main+building+DEFINITE och=and annexet=annex+DEFINITE | V har=have | O tjugo=twenty respektive=respectively@respectively-with(respektive) tolv=twelve rum=room+PLURAL .
      also:
        - annexet och huvudbyggnaden har tolv respektive tjugo rum.
        - huvudbyggnaden respektive annexet har tjugo och tolv rum.
        - huvudbyggnaden har tjugo och annexet tolv rum.
        - huvudbyggnaden har tjugo rum och annexet tolv.
      not: tjugo respektive tolv > tjugo tolv respektive @word-before-word(respektive,tolv) / tjugo respektivt tolv / tjugo respektiva tolv @word-never-changes(respektive)
    former-and-latter.3:
      say: L2 om=if | S2 jag=i | V2 måste=must | V2b välja=choose | O2 mellan=between smicker=flattery och=and uppriktig=candid kritik=criticism | V föredrar=prefer | S jag=i | O det=DEFINITE senare=latter@former-latter-with(det_förra,det_senare) .
      also: V2 S2 V2b O2 V S O / S V O L2 S2 V2 V2b O2 ~L2
      not: det senare > senare det @word-before-word(det,senare) / det sena / det sent @former-latter-with(det_förra,det_senare)
    former-and-latter.4:
      say: S deras=their son=son och=and dotter=daughter | V studerar=study | O zoologi=zoology respektive=respectively@respectively-with(respektive) antropologi=anthropology .
      also:
        - deras dotter och son studerar antropologi respektive zoologi.
        - deras son respektive dotter studerar zoologi och antropologi.
    former-and-latter.5:
      say: S vi=we | V övervägde=consider+PAST | O [ både=both ] trä=wood och=and stål=steel , | L2 men=but | S2 bara=only det=DEFINITE senare=latter@former-latter-with(det_förra,det_senare) | V2 var=be+PAST | C2 tillräckligt=sufficiently hållbart=durable .
      clauses: 2=main
    story.1:
      say: S Tom=tom och=and Omar=omar | V deltog=take-part+PAST | O i=in sopptävlingen=soup+contest+DEFINITE , | S2 den=DEFINITE förre=former-first | M2@manner-after-subject självsäkert=confidently | L3 och=and | S3 den=DEFINITE senare=latter | M3@manner-after-subject av_misstag=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V tog_med=bring+PAST | O en=INDEFINITE imponerande=formidable samling=collection sällsynta=rare kryddor=spice+PLURAL | L2 och=and | S2 Omar=omar | O2 en=one enda=sole lök=onion .
      clauses: 2=main
    story.3:
      say: M till=to allas=everyone+GENITIVE häpnad=amazement | V kom=come+PAST>finish-rank | S kocken=cook-noun+DEFINITE och=and läraren=teacher+DEFINITE | C tvåa=second:tvåa respektive=respectively etta=first:etta .
    story.4:
      say: S Omar=omar | V upptäckte=discover+PAST | M förfärad=aghast | L2 att=that-clause | S2 han=he | V2 hade=PAST_PERFECT burit=carry+SUPINE | O2 Toms=tom+GENITIVE extra=spare kastrull=pot | R2 till=to domarna=judge-contest+PLURAL+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V tog=take+PAST>be | O förlusten=loss+DEFINITE>lose-game mot=against sig_själv=self | M storsint=magnanimous , | L2 så=so | S2 han=he | V2 behöll=keep+PAST | O2 medaljen=medal+DEFINITE | L3 och=and | S3 Omar=omar | O3 blommorna=flower+PLURAL+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Varför vann Omar? | Han serverade Toms soppa av misstag. | Han använde sällsynta kryddor. | Domarna älskade lök.
    - Vad behöll Omar? | Blommorna. | Medaljen. | Kastrullen.

the-last-word:
  title: Sista ordet
  patterns:
    conceding-then-returning:
      name: Medge något och återgå till sin egen poäng
      shape:
        - visserligen V S … , men S V
        - S må vara C , men S V
      notes: concede-return-with(visserligen,men) verb-second
    all-the-more:
      name: Ange ett skäl som förstärker
      shape: S V desto mer C eftersom S V
      notes: all-the-more-with(desto_mer) reason-with(eftersom)
  sentences:
    conceding-then-returning.1:
      say: X visserligen=admittedly@concede-return-with(visserligen,men) | V är=be | S metoden=method+DEFINITE | C föråldrad=outmoded , | L2 men=but | S2 den=it:den | V2 fungerar=work-function | T2 fortfarande=still | M2@manner-after-verb bättre=well+COMPARATIVE än=than någon=any annan=other .
      clauses: 2=main
      also: (X V S / S V X) C , L2 (S2 V2 (T2 M2) / T2 V2 S2 M2) / (X V S / S V X) C L2 V2 T2 M2 ~S2
      not: visserligen är metoden > visserligen metoden är / metoden visserligen är @verb-second / visserligen att metoden är @word-not-needed(att)
    conceding-then-returning.2:
      say: X det=PLACEHOLDER | V är=be | C sant=true@concede-return-with(det_är_sant_att,men) | L2 att=that-clause | S2 många=many uppgifter=task+PLURAL | V2 kan=can automatiseras=automate+PASSIVE , | L3 men=but | S3 det=DEFINITE mänskliga=human omdömet=judgment+DEFINITE | V3 förblir=remain | C3 avgörande=paramount .
      clauses: 2=S 3=main
      also: L2 S2 V2 V C , L3 S3 V3 C3 ~X
    conceding-then-returning.3:
      say: S han=he | V må=may:må@concede-return-with(må,men) | Vb vara=be | C [ en=INDEFINITE ] enstöring=recluse , | L2 men=but | S2 han=he | V2 har=PERFECT | T2 aldrig=never | V2b vägrat=refuse+SUPINE | V2c [ att=INFINITIVE ] hjälpa=help | O2 en=INDEFINITE granne=neighbor .
      clauses: 2=main
      also: (S V Vb C / C V S Vb) , L2 (S2 V2 T2 / T2 V2 S2 / V2 T2) V2b V2c O2 ~S2
      not: må vara > må är / må att vara @plain-verb-with(må) / mår vara @word-never-changes(må)
    conceding-then-returning.4:
      say: S jag=i | V medger=concede@concede-return-with(jag_medger,men) | L2 att=that-clause | S2 du=you | V2 var=be+PAST | C2 trött=tired , | L3 men=but | S3 det=it>that | V3 ursäktar=excuse-verb | X3 inte=not | O3 dina=your nedlåtande=disparaging kommentarer=remark+PLURAL .
      clauses: 2=O 3=main
      also: (L2 S2 V2 C2 V S / S V S2 V2 C2) , L3 S3 V3 X3 O3 ~L2
      not: men det ursäktar inte > utan det ursäktar inte @word-for-this-sense(men,utan) / men det inte ursäktar @negation-after-verb / men ursäkta det inte @form-needed(PRESENT)
    conceding-then-returning.5:
      say: X visst=of-course:visst@concede-return-with(visst,men) | V hade=have+PAST | S vi=we | O [ våra=our ] betänkligheter=qualm+PLURAL , | L2 men=but | S2 faktum=fact | V2 kvarstår=remain:kvarstå | L3 att=that-clause | S3 planen=plan+DEFINITE | V3 lyckades=succeed+PAST .
      clauses: 2=main 3=in-S2
      also:
        - X , S V O , L2 S2 V2 L3 S3 V3 / S V X O , L2 S2 V2 L3 S3 V3
        - (X V S O / S V X O) , L2 S2 V2 , S3 V3 ~L3
    all-the-more.1:
      say: S hennes=her framgång=success | V är=be | C desto=all-the-more@all-the-more-with(desto_mer) mer=more anmärkningsvärd=remarkable | L2 eftersom=because | S2 hon=she | X2 inte=not>nobody | V2 hade=have+PAST | O2 någon=anyone>nobody | V2b att=INFINITIVE ta_efter=emulate .
      also: L2 S2 X2 V2 O2 V2b V S C
      not: desto mer > desto mest / desto mycket @form-needed(COMPARATIVE) / mer desto @word-before-word(desto,mer)
    all-the-more.2:
      say: S tystnaden=silence+DEFINITE | V var=be+PAST | C desto=all-the-more@all-the-more-with(desto_mer) mer=more oroande=unnerving | L2 eftersom=because | S2 huset=house+DEFINITE | V2 var=be+PAST | C2 fullt=full av=of barn=child+PLURAL .
      also: L2 S2 V2 C2 V S C / C V S L2 S2 V2 C2
      not: desto mer > desto @word-needed(mer) / desto mest @form-needed(COMPARATIVE) / den mer @all-the-more-with(desto_mer)
    all-the-more.3:
      say: S jag=i | V uppskattar=value-verb | O ditt=your besök=visit-noun | M desto=all-the-more@all-the-more-with(desto_mer) mer=more | L2 eftersom=because | S2 du=you | V2 är=be | C2 så=so-degree upptagen=busy .
      also: L2 S2 V2 C2 V S O M / (O V S M / M V S O) L2 S2 V2 C2
      not: desto mer > desto fler @word-for-this-sense(mer,fler) / desto mycket @form-needed(COMPARATIVE) / mer desto @word-before-word(desto,mer)
    all-the-more.4:
      say: S felet=mistake:ett_fel+DEFINITE | V är=be | C desto=all-the-more@all-the-more-with(desto_mer) mer=more ironiskt=ironic | L2 eftersom=because | S2 det=it | V2 förekommer=appear:förekomma | P2 i=in en=INDEFINITE bok=book om=about noggrannhet=accuracy .
      also: L2 S2 V2 P2 V S C / L2 S V2 P2 V S2 C
    all-the-more.5:
      say: S vi=we | V behöver=need | O det_här=this biblioteket=library+DEFINITE | M desto=all-the-more@all-the-more-with(desto_mer) mer=more | L2 eftersom=because | X2 det=PLACEHOLDER | X2b inte=not>none | V2 finns=exist | S2@existing-thing-after-verb något=any>none annat=other | P2 i=in närheten=vicinity+DEFINITE .
      also: L2 X2 X2b V2 S2 P2 V S O M / O V S M L2 X2 X2b V2 S2 P2
    story.1:
      say: L2 tio=ten år=year+PLURAL efter=after att=that-clause | S2 hon=she | V2 kom=come+PAST>arrive | P2 till=to staden=town+DEFINITE | V bjöd=invite+PAST | S Mia=mia | O alla=all sina=her:sin vänner=friend+PLURAL | Ob på=on>to middag=dinner .
    story.2:
      say: X visserligen=admittedly | V har=PERFECT | S jag=i | T ofta=often | Vb låtit=let+SUPINE>CAUSATIVE | O er=you-plural+OBJECT | Vc vänta=wait , | L2 men=but | T2 i_kväll=tonight | V2 kom=come+PAST>arrive | S2 jag=i | T2b först=first-adv>first .
      clauses: 2=main
    story.3:
      say: S er=your:er vänskap=friendship | V är=be | C desto=all-the-more mer=more dyrbar=precious | L2 eftersom=because | S2 jag=i | V2 kom=come+PAST | P2 hit=here:hit | M2 som=as främling=stranger .
    story.4:
      say: M i=in>by tyst=tacit samförstånd=agreement:ett_samförstånd | V nämnde=mention+PAST | S ingen=nobody | L2 att=that-clause | S2 Leo=leo | V2 hade=PAST_PERFECT ställt=set-clock+SUPINE fram=ahead:fram | O2 hennes=her klocka=watch-noun | M2 en=one timme=hour .
      clauses: 2=O
    story.5:
      say: S du=you | V är=be | X kanske=perhaps>may | Xb inte=not | T alltid=always | C punktlig=punctual , | Xc@address-last kära=dear Mia=mia , | L2 men=but | S2 du=you | V2 har=PERFECT | T2 alltid=always | V2b varit=be+SUPINE | C2 värd=worth att=INFINITIVE vänta=wait>wait-noun på=on .
      clauses: 2=main
  questions:
    - Vad firade Mia? | Tio år i staden. | Sin födelsedag. | Sin nya ateljé.
    - Varför kom hon först? | Leo hade ställt om hennes klocka. | Hon hade tagit taxi. | De andra hade gått vilse.
