imagining:
  title: Tänk om
  patterns:
    unreal-condition:
      name: Föreställa sig en annan situation
      shape:
        - om S V+de … skulle S Vb
        - S skulle Vb om S V+de
      notes: unreal-condition-with(om) past-form-for-unreal unreal-result-with(skulle)
      forms:
        - har → hade
        - är → var, vore
        - köper → skulle köpa
    making-wishes:
      name: Uttrycka en önskan
      shape:
        - S önskar att S V+de
        - S önskar att S kunde Vb
      notes: wish-with(önskar_att) past-form-for-unreal
      forms:
        - har → hade
        - är → var, vore
        - kan → kunde
  sentences:
    unreal-condition.1:
      say: L2 om=if | S2 jag=i | V2 hade=have+PAST@past-form-for-unreal | O2 mer=more tid=time | V skulle=CONDITIONAL@unreal-result-with(skulle) | S jag=i | Vb lära=learn mig=REFLEXIVE | O ett=INDEFINITE språk=language till=more:till>other .
      also:
        - S V Vb O L2 S2 V2 O2
        - V2 S2 O2 V S Vb O ~L2
        - om jag hade mer tid skulle jag lära mig ett till språk.
        - jag skulle lära mig ett till språk om jag hade mer tid.
        - hade jag mer tid skulle jag lära mig ett till språk.
        - om jag hade mer tid lärde jag mig ett språk till.
      not: skulle jag lära > jag skulle lära @verb-first-after-clause / ska jag lära @unreal-result-with(skulle) / skulle jag lärde @plain-verb-with(skulle)
    unreal-condition.2:
      say: O vad=what | V skulle=CONDITIONAL@unreal-result-with(skulle) | S du=you | Vb göra=do | L2 om=if | S2 du=you | V2 var=be+PAST@past-form-for-unreal | C2 miljonär=millionaire ?
      also: L2 S2 V2 C2 , O V S Vb
      not: du var > du är / du vara @past-form-for-unreal / var du @subject-before-verb
    unreal-condition.3:
      say: L2 om=if | S2 våra=our löner=salary+PLURAL | V2 vore=be+SUBJUNCTIVE@subjunctive-for-unreal | C2 högre=high+COMPARATIVE | V skulle=CONDITIONAL@unreal-result-with(skulle) | S vi=we | Vb köpa=buy | O en=INDEFINITE större=big+COMPARATIVE lägenhet=apartment .
      also:
        - S V Vb O L2 S2 V2 C2
        - V2 S2 C2 V S Vb O ~L2
    unreal-condition.4:
      say: S cyklister=cyclist+PLURAL | V skulle=CONDITIONAL@unreal-result-with(skulle) | Vb känna=feel sig=REFLEXIVE | C säkrare=safe+COMPARATIVE | L2 om=if | S2 den_här=this tunneln=tunnel+DEFINITE | V2 hade=have+PAST@past-form-for-unreal | O2 bättre=good+COMPARATIVE belysning=lighting .
      also:
        - L2 S2 V2 O2 V S Vb C
        - V2 S2 O2 V S Vb C ~L2
      not: hade > har / ha / ska ha @past-form-for-unreal
    unreal-condition.5:
      say: L2 om=if | S2 bina=bee+PLURAL+DEFINITE | V2 försvann=disappear+PAST@past-form-for-unreal | V skulle=CONDITIONAL@unreal-result-with(skulle) | S många=many växtarter=plant+species+PLURAL | X inte=not | Vb överleva=survive .
      also:
        - S V X Vb L2 S2 V2 / L2 S2 V2 V X S Vb
        - V2 S2 V S X Vb ~L2
    making-wishes.1:
      say: S jag=i | V önskar=wish@wish-with(önskar_att) | L2 [ att=that-clause ] | S2 jag=i | V2 hade=have+PAST@past-form-for-unreal | O2 mer=more energi=energy | T2 på=on>in morgonen=morning+DEFINITE .
      clauses: 2=O
      also: T2 V S L2 S2 V2 O2 / S V L2 S2 T2 V2 O2
      not: jag hade > jag har / jag ha @past-form-for-unreal / hade jag @subject-before-verb
    making-wishes.2:
      say: S jag=i | V önskar=wish@wish-with(önskar_att) | L2 att=that-clause | S2 min=my rumskompis=roommate | X2 inte=not | V2 snarkade=snore+PAST@past-form-for-unreal | M2 så=so-degree högt=loudly .
      clauses: 2=O
      also: S V (L2 X2 S2 / S2 X2) V2 M2 ~L2
      not: inte snarkade > snarkade inte @negation-before-verb-in-subclause / inte snarkar / inte snarka @past-form-for-unreal
    making-wishes.3:
      say: S Sara=sara | V önskar=wish@wish-with(önskar_att) | L2 [ att=that-clause ] | S2 hennes=her schema=schedule på=on>at sjukhuset=hospital+DEFINITE | V2 vore=be+SUBJUNCTIVE@subjunctive-for-unreal | C2 mer=more flexibelt=flexible .
      clauses: 2=O
      also: Sara önskar att hennes schema vore mer flexibelt på sjukhuset.
    making-wishes.4:
      say: S vi=we | V önskar=wish@wish-with(önskar_att) | L2 [ att=that-clause ] | S2 du=you | V2 kunde=can+PAST@past-form-for-unreal se=see | O2 den_här=this regnbågen=rainbow+DEFINITE | M2 [ tillsammans=together ] med=with oss=we+OBJECT .
      clauses: 2=O
      not: kunde se > kunna se @past-form-for-unreal / kunde ser / kunde att se @plain-verb-with(kunde)
    making-wishes.5:
      say: V önskar=wish@wish-with(önskar_att) | S du=you | T ibland=sometimes>ever | L2 [ att=that-clause ] | S2 du=you | V2 bodde=live+PAST@past-form-for-unreal | P2 i=in en=INDEFINITE lugn=quiet förort=suburb ?
      clauses: 2=O
      also: V S L2 S2 V2 P2 T
    story.1:
      say: M trött=tired och=and dyster=gloomy | V står=stand>PROGRESSIVE | S Tom=tom | Vb och=and skalar=peel | O potatis=potato | P i=in sitt=his:sin heta=hot kök=kitchen .
    story.2:
      say: S jag=i | V önskar=wish | L2 att=that-clause | S2 jag=i | V2 hade=have+PAST | O2 en=INDEFINITE segelbåt=yacht | M2 i_stället_för=instead-of en=INDEFINITE restaurang=restaurant .
      clauses: 2=O
    story.3:
      say: L2 om=if | S2 du=you | V2 hade=have+PAST | O2 en=INDEFINITE segelbåt=yacht , | O vad=what | V@helper-before-verb skulle=CONDITIONAL | S du=you | Vb göra=do | T hela=whole>all dagarna=day+PLURAL+DEFINITE ?
    story.4:
      say: S jag=i | V skulle=CONDITIONAL segla=sail | P till=to en=INDEFINITE ö=island | L2 och=and | V2 laga=cook:laga | O2 fiskgryta=fish+stew | R2 åt=for:åt byborna=villager+PLURAL+DEFINITE .
      clauses: 2=main
    story.5:
      say: X grattis=congratulations , | S du=you | V har=PERFECT | T just=just | Vb öppnat=open+SUPINE | O en=INDEFINITE restaurang=restaurant till=more:till>other !
  questions:
    - Vad gör Tom medan han drömmer? | Han skalar potatis. | Han diskar. | Han bakar bröd.
    - Vad skulle Tom göra på ön? | Laga mat åt folk. | Sova på stranden. | Bygga ett hus.

regrets:
  title: Ånger
  patterns:
    unreal-past:
      name: Föreställa sig ett annat förflutet
      shape:
        - om S hade Vb+t … hade S Vb+t
        - S skulle ha Vb+t om S hade Vb+t
      notes: unreal-past-with(hade) verb-form-after(hade,SUPINE) unreal-result-with(skulle_ha)
      forms:
        - gå → hade gått
        - hinna → hade hunnit, skulle ha hunnit
    past-mistakes:
      name: Vad man borde ha gjort
      shape:
        - S borde ha Vb+t O
        - S borde inte ha Vb+t O
      notes: should-have-with(borde_ha) verb-form-after(ha,SUPINE)
      forms:
        - läsa → borde ha läst
        - varna → borde ha varnat
  sentences:
    unreal-past.1:
      say: L2 om=if | S2 jag=i | V2 hade=PAST_PERFECT@unreal-past-with(hade) | V2b gått=go+SUPINE>leave | T2 tidigare=early+COMPARATIVE | V hade=PAST_PERFECT>CONDITIONAL@unreal-result-with(hade) | S jag=i | Vb hunnit=catch-transport+SUPINE med=catch-transport+PART | O tåget=train+DEFINITE .
      also: (L2 S2 / V2 S2) V2b T2 V S Vb O / S V Vb O L2 (S2 V2 / S2) V2b T2 ~L2 ~V2
      not: hade jag hunnit > jag hade hunnit @verb-first-after-clause / har jag hunnit @unreal-past-with(hade) / hade jag hinna @verb-form-after(hade,SUPINE)
    unreal-past.2:
      say: L2 om=if | S2 du=you | V2 hade=PAST_PERFECT@unreal-past-with(hade) | V2b följt=follow+SUPINE | O2 receptet=recipe+DEFINITE | V hade=PAST_PERFECT>CONDITIONAL | S pannkakorna=pancake+PLURAL+DEFINITE | X inte=not | Vb blivit=become+SUPINE brända=burn-intransitive+PARTICIPLE .
      also: (L2 S2 V2 / L2 S2 / V2 S2) V2b O2 V (S X) Vb / S V X Vb L2 (S2 V2 / S2) V2b O2 ~L2 ~V2
      not: hade följt > har följt @unreal-past-with(hade) / hade följa / hade följer @verb-form-after(hade,SUPINE)
    unreal-past.3:
      say: S vi=we | V skulle=CONDITIONAL@unreal-result-with(skulle_ha) | Vb [ ha=PERFECT ] kommit_fram=arrive+SUPINE | T tidigare=early+COMPARATIVE>soon | L2 om=if | S2 vi=we | V2 hade=PAST_PERFECT@unreal-past-with(hade) | V2b valt=choose+SUPINE | O2 en=INDEFINITE annan=other väg=route .
      also: (L2 S2 V2 / L2 S2 / V2 S2) V2b O2 V S Vb T / S V Vb T L2 S2 V2b O2 ~L2 ~V2
    unreal-past.4:
      say: L2 om=if | S2 helikoptern=helicopter+DEFINITE | X2 inte=not | V2 hade=PAST_PERFECT@unreal-past-with(hade) | V2b kommit=come+SUPINE | V hade=PAST_PERFECT>CONDITIONAL | S sjömännen=sailor+PLURAL+DEFINITE | Vb drunknat=drown+SUPINE .
      also: (L2 (S2 X2) V2 / L2 (S2 X2) / V2 (S2 X2)) V2b V S Vb / S V Vb L2 (S2 X2) (V2 V2b / V2b) ~L2 ~V2
      not: inte hade kommit > hade inte kommit @negation-before-verb-in-subclause / inte har kommit @unreal-past-with(hade) / inte hade komma @verb-form-after(hade,SUPINE)
    unreal-past.5:
      say: V hade=PAST_PERFECT>CONDITIONAL | S hon=she | Vb sagt_upp=resign+SUPINE sig=REFLEXIVE | L2 om=if | S2 hennes=her arbetsgivare=employer | V2 [ hade=PAST_PERFECT@unreal-past-with(hade) ] betalat=pay+SUPINE | R2 [ henne=she+OBJECT ] | O2 mer=more ?
      also: L2 S2 V2 R2 O2 , V S Vb
    past-mistakes.1:
      say: S jag=i | V borde=should@should-have-with(borde_ha) | Vb [ ha=PERFECT ] läst=read+SUPINE | O kontraktet=contract+DEFINITE | M noggrannare=carefully:noggrant+COMPARATIVE .
      also: O V S Vb M
      not: ha läst > har läst / hade läst @plain-verb-with(borde) / ha läste @verb-form-after(ha,SUPINE)
    past-mistakes.2:
      say: S du=you | V borde=should@should-have-with(borde_ha) | Vb [ ha=PERFECT ] rådfrågat=consult+SUPINE | O [ en=INDEFINITE ] läkare=doctor | L2 innan=before:innan | S2 du=you | V2 tog=take-medicine+PAST | O2 det_här=this läkemedlet=medication+DEFINITE .
      also: L2 S2 V2 O2 V S Vb O / S V , L2 S2 V2 O2 , Vb O
    past-mistakes.3:
      say: S vi=we | V borde=should@should-have-with(borde_ha) | X inte=not | Vb [ ha=PERFECT ] lagt=put+SUPINE>spend | O alla=all våra=our besparingar=savings | Ob på=on möbler=furniture .
      also: O V S X Vb Ob / Ob V S X Vb O
      not: borde inte ha > inte borde ha / borde ha inte @negation-after-verb / borde inte hade @plain-verb-with(borde)
    past-mistakes.4:
      say: S tillverkaren=manufacturer+DEFINITE | V borde=should@should-have-with(borde_ha) | Vb [ ha=PERFECT ] varnat=warn+SUPINE | O kunderna=customer+PLURAL+DEFINITE | Ob för=for>about de=DEFINITE defekta=faulty:defekt kablarna=cable+PLURAL+DEFINITE .
      not: ha varnat > ha varnade @verb-form-after(ha,SUPINE) / har varnat / att ha varnat @plain-verb-with(borde)
    past-mistakes.5:
      say: V borde=should@should-have-with(borde_ha) | S jag=i | Vb [ ha=PERFECT ] bemött=respond+SUPINE | O hennes=her kritik=criticism | M lugnare=calmly+COMPARATIVE ?
    story.1:
      say: S herr_Silva=mr-silva | V kommer_tillbaka=return | P från=from en=INDEFINITE lång=long resa=trip | L2 och=and | V2 finner=find:finna | O2 sin=his:sin trädgård=garden | C2 full=full av=of ogräs=weed .
      clauses: 2=main
    story.2:
      say: X förlåt=sorry , | S jag=i | V borde=should | Xb inte=not | Vb ha=PERFECT försummat=neglect+SUPINE | O din=your trädgård=garden .
    story.3:
      say: T då=then:då | V upptäcker=discover | S de=they | O en=INDEFINITE enorm=enormous pumpa=pumpkin | P bakom=behind häcken=hedge+DEFINITE .
    story.4:
      say: L2 om=if | S2 jag=i | V2 hade=PAST_PERFECT varit=be+SUPINE | P2 här=here | V hade=PAST_PERFECT>CONDITIONAL | S jag=i | Vb tagit_bort=remove+SUPINE | O den_här=this växten=plant+DEFINITE | M tillsammans=together med=with ogräset=weed+DEFINITE .
    story.5:
      say: S pumpan=pumpkin+DEFINITE | V vinner=win | O ett=INDEFINITE pris=prize , | L2 och=and | T2 nu=now | V2 kallar=call-name | O2@pronoun-early sig=self:sig | S2 Omar=omar | M2@manner-after-verb stolt=proudly | C2 för=for>as trädgårdsmästare=gardener .
      clauses: 2=main
  questions:
    - Var växer pumpan? | Bakom häcken. | Bredvid grinden. | Under en bänk.
    - Varför överlevde pumpan? | Omar försummade trädgården. | Omar vattnade den varje dag. | Herr Silva täckte över den.

getting-things-done:
  title: Att få saker gjorda
  patterns:
    having-things-done:
      name: Få något gjort
      shape:
        - S låter Vb O
        - S får O Vb+d
      notes: have-done-with(låta) have-done-with(få) adjective-agrees
      forms:
        - måla → låta måla taket
        - laga → få datorn lagad, få taket lagat
    making-and-letting:
      name: Få någon att göra något eller tillåta det
      shape:
        - S får O att Vb
        - S låter O Vb
      notes: causative-with(få) permission-with(låta) plain-verb-with(låta)
      forms:
        - få → får, fick
        - låta → låter, lät
  sentences:
    having-things-done.1:
      say: S jag=i | V fick=get+PAST>CAUSATIVE@have-done-with(få) | O@object-between-verbs min=my dator=laptop | Vb lagad=repair+PARTICIPLE | P i=in>at en=INDEFINITE affär=store nära=near marknaden=market+DEFINITE .
      also: P V S O Vb
      not: lagad > lagar / lagas @form-needed(PARTICIPLE) / lagat @word-agrees-with(lagad,dator)
    having-things-done.2:
      say: S vi=we | V ska=FUTURE | Vb låta=let>CAUSATIVE@have-done-with(låta) måla=paint | O taket=ceiling+DEFINITE i=in köket=kitchen+DEFINITE | T nästa=next vecka=week .
      also: T V S Vb O / O V S Vb T / S V T Vb O
      not: låta måla > låta målat / låta att måla @plain-verb-with(låta) / måla låta @word-before-word(låta,måla)
    having-things-done.3:
      say: P var=where | V kan=can | S jag=i | Vb få=get>CAUSATIVE@have-done-with(få) | O mitt=my examensbevis=diploma | Vc översatt=translate+PARTICIPLE | M@manner-after-verb till=to>into engelska=english ?
    having-things-done.4:
      say: S du=you | V borde=should | Vb få=get>CAUSATIVE@have-done-with(få) | O skorstenen=chimney+DEFINITE | Vc sotad=clean-verb:sota+PARTICIPLE | T före=before vintern=winter+DEFINITE .
      also: T V S Vb O Vc / O V S Vb Vc T / S V T Vb O Vc
    having-things-done.5:
      say: S fru_Novak=ms-novak | V lät=let+PAST>CAUSATIVE@have-done-with(låta) | Vb trycka=print | O nya=new broschyrer=brochure+PLURAL | M till=to>for konferensen=conference+DEFINITE .
      also: M V S Vb O / S V M Vb O
      not: lät trycka > lät tryckt / lät att trycka @plain-verb-with(låta) / gjorde trycka @have-done-with(låta)
    making-and-letting.1:
      say: S kunden=client+DEFINITE | V fick=get+PAST>CAUSATIVE@causative-with(få) | O oss=we+OBJECT | Vb att=INFINITIVE ändra=change | Ob designen=design+DEFINITE | T@duration-after-verb tre=three gånger=time-occasion+PLURAL .
      also:
        - T V S O Vb Ob / S V O T Vb Ob
        - kunden fick oss att tre gånger ändra designen.
      not: fick oss att ändra > gjorde oss att ändra @causative-with(få) / fick oss att ändrade @verb-form-after(att,INFINITIVE) / fick vi att ändra @form-of-word(vi,oss)
    making-and-letting.2:
      say: S min=my hyresvärdinna=landlady | V låter=let@permission-with(låta) | O mig=i+OBJECT | Vb förvara=keep-store | Ob min=my cykel=bicycle | P i=in källaren=cellar+DEFINITE .
      also: P V S O Vb Ob / Ob V S O Vb P
      not: mig förvara > mig att förvara / mig förvarar @plain-verb-with(låta) / jag förvara @form-of-word(jag,mig)
    making-and-letting.3:
      say: S den_här=this melodin=melody+DEFINITE | V får=get>CAUSATIVE@causative-with(få) | O@pronoun-early mig=i+OBJECT | T alltid=always | Vb att=INFINITIVE tänka=think | Ob på=on>about min=my fru=wife .
      also:
        - (S V T / T V S) O Vb Ob
        - den här melodin får mig att alltid tänka på min fru.
    making-and-letting.4:
      say: X [ snälla=please:snälla ] , | V låt=let+IMPERATIVE@permission-with(låta) | Xb inte=not | O din=your hund=dog | Vb tugga=chew | Ob [ på=on ] mattan=rug+DEFINITE .
      also: V Xb O Vb Ob , X
    making-and-letting.5:
      say: S Sara=sara och=and Omar=omar | V lät=let+PAST@permission-with(låta) | O sin=their:sin dotter=daughter | Vb dekorera=decorate | Ob tårtan=cake+DEFINITE | T i_går=yesterday .
      also:
        - T V S O Vb Ob / S V T O Vb Ob
        - Omar och Sara lät sin dotter dekorera tårtan i går.
        - i går lät Omar och Sara sin dotter dekorera tårtan.
      not: dekorera > att dekorera / dekorerade / dekorerar @plain-verb-with(låta)
    story.1:
      say: S Omar=omar | V låter=let>CAUSATIVE | Vb kemtvätta=clean-verb:kemtvätta | O sin=his:sin enda=only-adj kostym=suit | M inför=for:inför skolkonserten=school+concert+DEFINITE .
    story.2:
      say: L2 innan=before:innan | S2 han=he | V2 går=go>leave | V låter=let | S han=he | O sin=his:sin dotter=daughter | Vb äta=eat | Ob körsbär=cherry+PLURAL | P i=in>on sitt=his:sin knä=lap .
    story.3:
      say: S en=INDEFINITE röd=red fläck=stain | V dyker_upp=appear | P på=on hans=his kavaj=jacket , | L2 och=and | S2 Sara=sara | V2 får=get>CAUSATIVE | O2 honom=he+OBJECT | V2b att=INFINITIVE stå=stand | M2@manner-after-verb stilla=still-motionless .
      clauses: 2=main
    story.4:
      say: S hon=she | V fäster=pin-verb | M lugnt=calmly | O en=INDEFINITE tulpan=tulip | P över=over fläcken=stain+DEFINITE .
    story.5:
      say: P på=on>at konserten=concert+DEFINITE | V säger=say | S hans=his kolleger=colleague+PLURAL | L2 att=that-clause | S2 han=he | T2 aldrig=never | V2 har=PERFECT sett=look-seem+SUPINE | C2 så=so-degree elegant=elegant | V2b ut=look-seem+PART .
      clauses: 2=O
  questions:
    - Vad orsakar fläcken? | Körsbär. | Tomatsoppa. | Röd färg.
    - Hur löser Sara problemet? | Hon döljer fläcken. | Hon tvättar kavajen. | Hon lånar en kostym.

cause-and-effect:
  title: Orsak och verkan
  patterns:
    degree-and-result:
      name: Säga hur stark effekten är
      shape:
        - S V så C att S V
        - S V så M att S V
      notes: degree-result-with(så) fixed-pair(så,att)
    growing-together:
      name: Två saker som förändras tillsammans
      shape: ju M+are S V , desto M+are V S
      notes: the-more-with(ju,desto) comparison-first verb-before-subject-after(desto)
      forms:
        - mycket → mer
        - lite → mindre
        - stor → större
  sentences:
    degree-and-result.1:
      say: S soppan=soup+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så) salt=salty | L2 att=that-clause | S2 ingen=nobody | V2 kunde=can+PAST äta=eat | O2 den=it:den .
      also: C V S L2 S2 V2 O2
      not: så salt att > sådan salt att @word-for-this-sense(så,sådan) / så salt som / mycket salt att @fixed-pair(så,att)
    degree-and-result.2:
      say: S dimman=fog+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så) tät=dense | L2 att=that-clause | S2 vi=we | X2 inte=not | V2 kunde=can+PAST | V2b se=see | O2 bron=bridge+DEFINITE .
      also: (S V C / C V S) L2 (S2 X2) V2 V2b O2
    degree-and-result.3:
      say: S hon=she | V talade=speak+PAST | M så=so-degree@degree-result-with(så) självsäkert=confidently | L2 att=that-clause | S2 investerarna=investor+PLURAL+DEFINITE | V2 trodde=believe+PAST | O2 [ på=on ] varje=every ord=word .
      also: M V S L2 S2 V2 O2
      not: så självsäkert att > så självsäkert som / så självsäkert än @fixed-pair(så,att) / sådant självsäkert att @word-for-this-sense(så,sådant)
    degree-and-result.4:
      say: S det=PLACEHOLDER | V var=be+PAST | C en=INDEFINITE så=so-degree>such@degree-result-with(så) ansträngande=exhausting dag=day | L2 att=that-clause | S2 jag=i | V2 somnade=fall-asleep+PAST | T2 vid=at middagen=dinner+DEFINITE .
    degree-and-result.5:
      say: X det=PLACEHOLDER | V fanns=exist+PAST | S@existing-thing-after-verb så=so-degree@degree-result-with(så) många=many kandidater=candidate+PLURAL | L2 att=that-clause | S2 intervjuerna=job-interview+PLURAL+DEFINITE | V2 pågick=last-verb+PAST | T2 hela=whole>all veckan=week+DEFINITE .
      also: S V X L2 S2 V2 T2
      not: att intervjuerna pågick > som intervjuerna pågick / än intervjuerna pågick @fixed-pair(så,att) / att pågick intervjuerna @subject-before-verb
    growing-together.1:
      say: M2@comparison-first ju=LINKER@the-more-with(ju,desto) mer=more | S2 jag=i | V2 övar=practice-verb , | M@comparison-first desto=LINKER mer=more självsäkert=confidently | V@verb-before-subject-after(desto) talar=speak | S jag=i .
      also:
        - jag talar mer självsäkert ju mer jag övar.
        - jag talar desto mer självsäkert ju mer jag övar.
      not: talar jag > jag talar @verb-before-subject-after(desto) / tala jag @form-needed(PRESENT) / att jag talar @word-not-needed(att)
    growing-together.2:
      say: C2@comparison-first ju=LINKER@the-more-with(ju,desto) större=big+COMPARATIVE | S2 lånet=loan+DEFINITE | V2 är=be , | C@comparison-first desto=LINKER högre=high+COMPARATIVE | V@verb-before-subject-after(desto) är=be | S de=DEFINITE månatliga=monthly betalningarna=payment+PLURAL+DEFINITE .
      also:
        - de månatliga betalningarna är högre ju större lånet är.
        - S V C C2 S2 V2
      not: större lånet är > större är lånet @subject-before-verb / stort lånet är / störst lånet är @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first ju=LINKER@the-more-with(ju,desto) mer=more | S2 du=you | V2 gnuggar=rub | O2 ögonen=eye+PLURAL+DEFINITE , | M@comparison-first desto=LINKER mer=more | V@verb-before-subject-after(desto) kliar=itch | S de=they .
      also:
        - ögonen kliar mer ju mer du gnuggar.
        - ju mer du gnuggar, desto mer kliar ögonen.
        - ögonen kliar desto mer ju mer du gnuggar.
    growing-together.4:
      say: O2@comparison-first ju=LINKER@the-more-with(ju,desto) mindre=less plast=plastic | S2 vi=we | V2 använder=use , | M@comparison-first desto=LINKER mindre=less | V@verb-before-subject-after(desto) skadar=harm-verb | S vi=we | O miljön=environment+DEFINITE .
      also:
        - vi skadar miljön mindre ju mindre plast vi använder.
        - ju mindre vi använder plast, desto mindre skadar vi miljön.
        - S V O M O2 S2 V2
        - vi skadar miljön mindre ju mindre vi använder plast.
      not: desto mindre skadar vi > desto mindre vi skadar @verb-before-subject-after(desto) / den mindre skadar vi @fixed-pair(ju,desto) / desto lite skadar vi @form-needed(COMPARATIVE)
    growing-together.5:
      say: T2@comparison-first ju=LINKER@the-more-with(ju,desto) längre=long-time+COMPARATIVE | S2 torkan=drought+DEFINITE | V2 pågick=last-verb+PAST , | C@comparison-first desto=LINKER dyrare=expensive+COMPARATIVE | V@verb-before-subject-after(desto) blev=become+PAST | S vetet=wheat+DEFINITE .
      also:
        - vetet blev dyrare ju längre torkan pågick.
        - S V C T2 S2 V2
    story.1:
      say: S herr_Silvas=mr-silva+GENITIVE katt=cat | V klättrar=climb | M så=so-degree högt=high-adv | P upp=up i=in en=INDEFINITE tall=pine-tree | L2 att=that-clause | S2 ingen=nobody | V2 kan=can nå=reach | O2 den=it:den .
    story.2:
      say: M2@comparison-first ju=LINKER högre=loudly+COMPARATIVE | S2 grannarna=neighbor+PLURAL+DEFINITE | V2 ropar=shout , | M@comparison-first desto=LINKER längre=far+COMPARATIVE ut=out på=on>along grenen=branch+DEFINITE | V@verb-before-subject-after(desto) kryper=crawl | S den=it:den .
    story.3:
      say: S Leo=leo | V klättrar=climb | P upp=up i=in trädet=tree+DEFINITE | L2 men=but | V2 blir=become | C2 så=so-degree rädd=scared | L3 att=that-clause | S3 han=he | X3 inte=not | V3 kan=can röra_sig=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S katten=cat+DEFINITE | V gäspar=yawn , | V2 kliver=step-verb:kliva | P2 över=over honom=he+OBJECT | L3 och=and | V3 klättrar_ner=descend:klättra_ner | M3 till=to>for middagen=dinner+DEFINITE .
      clauses: 2=main 3=main
    story.5:
      say: S herr_Silva=mr-silva | V hämtar=bring:hämta | O en=INDEFINITE stege=ladder | L2 och=and | V2 lovar=promise | L3 att=INFINITIVE | X3 inte=not | V3 berätta=tell+INFINITIVE | O3 det=it | R3 för=for>to någon=any journalist=journalist .
      clauses: 2=main 3=O2
  questions:
    - Varför slutar Leo röra sig? | Han är rädd. | Han är skadad. | Hans rock har fastnat.
    - Vem behöver stegen till slut? | Leo. | Katten. | Ett barn i grannhuset.

in-what-order:
  title: I vilken ordning
  patterns:
    earlier-past:
      name: Vad som hade hänt tidigare
      shape: när S V+de … hade S redan Vb+t
      notes: earlier-past-with(hade) verb-form-after(hade,SUPINE)
      forms:
        - stänga → hade stängt
        - försvinna → hade försvunnit
    time-limits:
      name: Säga när något börjar eller slutar
      shape:
        - S V så fort S V
        - S V tills S V
        - S V inte förrän S V
      notes: as-soon-as-with(så_fort) until-with(tills) fixed-pair(inte,förrän)
  sentences:
    earlier-past.1:
      say: L2 när=when-link | S2 jag=i | V2 kom=arrive+PAST>reach [ fram=arrive+PART ] | P2 till=to ambassaden=embassy+DEFINITE | V hade=PAST_PERFECT@earlier-past-with(hade) | S den=it:den | T redan=already | Vb stängt=close+SUPINE .
      also:
        - S V (T Vb) L2 S2 V2 P2 / L2 S2 V2 P2 V S Vb T
        - ambassaden hade redan stängt när jag kom fram.
        - ambassaden hade redan stängt när jag kom fram till den.
        - när jag kom fram hade ambassaden redan stängt.
        - när jag kom fram till den hade ambassaden redan stängt.
      not: hade den redan stängt > den hade redan stängt @verb-first-after-clause / har den redan stängt @earlier-past-with(hade) / hade den redan stänga @verb-form-after(hade,SUPINE)
    earlier-past.2:
      say: S Mia=mia | V insåg=realize+PAST | L2 [ att=that-clause ] | S2 hon=she | V2 [ hade=PAST_PERFECT@earlier-past-with(hade) ] missförstått=misunderstand+SUPINE | O2 kundens=client+DEFINITE+GENITIVE fråga=question .
      clauses: 2=O
    earlier-past.3:
      say: L2 när=when-link | S2 rörmokaren=plumber+DEFINITE | V2 kom=come+PAST>arrive | V hade=PAST_PERFECT@earlier-past-with(hade) | S vi=we | T redan=already | Vb lagat=fix+SUPINE | O läckan=leak-noun+DEFINITE .
      also: (S V T Vb O / O V S T Vb / S V Vb O T) L2 S2 V2 / L2 S2 V2 V S Vb O T
      not: hade vi redan lagat > vi hade redan lagat @verb-first-after-clause / har vi redan lagat @earlier-past-with(hade) / hade vi redan laga @verb-form-after(hade,SUPINE)
    earlier-past.4:
      say: V hade=PAST_PERFECT@earlier-past-with(hade) | S du=you | T [ någonsin=ever ] | Vb använt=use+SUPINE | O [ ett=INDEFINITE ] mikroskop=microscope | L2 innan=before:innan | S2 du=you | V2 började=start+PAST | V2b studera=study | O2 biologi=biology ?
      also: L2 S2 V2 V2b O2 , V S T Vb O / V S Vb O T L2 S2 V2 V2b O2
    earlier-past.5:
      say: S passagerarna=passenger+PLURAL+DEFINITE | V var=be+PAST | C rasande=furious | L2 eftersom=because | S2 deras=their tillhörigheter=belongings | V2 [ hade=PAST_PERFECT@earlier-past-with(hade) ] försvunnit=vanish+SUPINE .
      also: L2 S2 V2 V S C
      not: försvunnit > försvinna / försvinner / försvunnen @verb-form-after(hade,SUPINE)
    time-limits.1:
      say: S jag=i | V ringer=call | O [ dig=you+OBJECT ] | L2 så_fort=as-soon-as@as-soon-as-with(så_fort) | S2 seminariet=seminar+DEFINITE | V2 slutar=end-verb .
      also: L2 S2 V2 V S O
    time-limits.2:
      say: V rör=stir+IMPERATIVE | M försiktigt=gently | O [ i=in ] blandningen=mixture+DEFINITE | L2 tills=until@until-with(tills) | S2 den=it:den | V2 blir=become | C2 slät=smooth .
      also:
        - V O M L2 S2 V2 C2
        - rör försiktigt tills blandningen blir slät.
      not: tills den blir > förrän den blir @word-for-this-sense(tills,förrän) / tills blir den @subject-before-verb / tills den bli @form-needed(PRESENT)
    time-limits.3:
      say: L2 så_fort=as-soon-as@as-soon-as-with(så_fort) | S2 dirigenten=conductor+DEFINITE | V2 dök_upp=appear+PAST | V började=begin+PAST | S publiken=audience+DEFINITE | Vb applådera=clap .
      also: S V Vb L2 S2 V2
      not: började publiken > publiken började @verb-first-after-clause / börjar publiken / börjat publiken @tense-matches-time
    time-limits.4:
      say: S vi=we | V kan=can | X inte=not | Vb starta=start:starta | O projektet=project+DEFINITE | L2 förrän=until:förrän@fixed-pair(inte,förrän) | S2 vi=we | V2 [ har=PERFECT ] fått=receive+SUPINE | O2 betalningen=payment+DEFINITE .
      also: X L2 S2 V2 O2 V S Vb O / O V S X Vb L2 S2 V2 O2 / L2 S2 V2 O2 V S X Vb O
      not: förrän vi har > förrän har vi @subject-before-verb / förut vi har @word-for-this-sense(förrän,förut) / förrän att vi har @word-not-needed(att)
    time-limits.5:
      say: S fotgängarna=pedestrian+PLURAL+DEFINITE | V väntade=wait+PAST | M tålmodigt=patiently | L2 tills=until@until-with(tills) | S2 trafikljuset=traffic-light+DEFINITE | V2 blev=become+PAST | C2 grönt=green .
      also: M V S L2 S2 V2 C2 / L2 S2 V2 C2 V S M
    story.1:
      say: S Nina=nina | V jobbade=work+PAST | O med=with>on sin=her:sin uppsats=thesis | L2 tills=until | S2 datorn=laptop+DEFINITE | M2@adverb-before-verb plötsligt=suddenly | V2 gick_sönder=break-down+PAST | T2 i=in>at gryningen=dawn+DEFINITE .
    story.2:
      say: S hon=she | V hade=PAST_PERFECT | T aldrig=never | Vb gjort=make+SUPINE | O någon=any säkerhetskopia=backup , | L2 så=so | S2 hon=she | V2 ringde=call+PAST | M2 gråtande=cry+PARTICIPLE>tear | R2 till=to Tom=tom .
      clauses: 2=main
    story.3:
      say: L2 så_fort=as-soon-as | S2 han=he | V2 hörde=hear+PAST | O2 nyheten=news+DEFINITE | V kom=bring:komma_med+PAST | S han=he | O med=bring:komma_med+PART en=INDEFINITE utskriven=print:skriva_ut+PARTICIPLE kopia=copy | R till=to henne=she+OBJECT .
    story.4:
      say: S hon=she | V hade=PAST_PERFECT glömt=forget+SUPINE | L2 att=that-clause | S2 hon=she | V2 hade=PAST_PERFECT skickat=send+SUPINE | O2 ett=INDEFINITE utkast=draft | R2 till=to honom=he+OBJECT | T2 på=on söndagen=sunday+DEFINITE .
      clauses: 2=O
    story.5:
      say: S jag=i | V förstod=understand+PAST | O ingenting=nothing , | L2 men=but | S2 jag=i | V2 har=PERFECT | M2 stolt=proudly | V2b visat=show+SUPINE | O2 den=it:den | R2 för=for>to varenda=every:varenda kund=customer !
      clauses: 2=main
  questions:
    - Vad hade Nina glömt? | Att Tom hade ett utkast. | Sitt lösenord. | Datumet för tentan.
    - Vad har Tom gjort med uppsatsen? | Visat den för kunderna. | Rättat felen i den. | Skrivit recept på den.

making-a-case:
  title: Att argumentera
  patterns:
    adding-a-point:
      name: Lägga till ett starkare argument
      shape: S V inte bara … utan också …
      notes: not-only-with(inte_bara,utan_också) word-for-this-sense(utan,men)
    one-or-none:
      name: Det ena av två eller inget av dem
      shape:
        - antingen … eller …
        - varken … eller …
      notes: either-or-with(antingen) neither-nor-with(varken) single-negative(varken)
  sentences:
    adding-a-point.1:
      say: S den_här=this lägenheten=apartment+DEFINITE | V är=be | C inte=not bara=only mysig=cozy | Cb utan=but-rather>but@not-only-with(inte_bara,utan_också) [ också=also ] prisvärd=affordable .
      also:
        - den här lägenheten är inte bara mysig utan prisvärd också.
        - den här lägenheten är inte bara prisvärd utan också mysig.
      not: utan också > men också @word-for-this-sense(utan,men) / och också / eller också @fixed-pair(inte_bara,utan_också)
    adding-a-point.2:
      say: S solenergi=solar+energy | V är=be | C inte=not bara=only renare=clean+COMPARATIVE | Cb utan=but-rather>but@not-only-with(inte_bara,utan_också) [ också=also ] billigare=cheap+COMPARATIVE | M än=than kol=coal .
      also:
        - S V C M Cb
        - solenergi är inte bara renare än kol utan billigare också.
        - solenergi är inte bara billigare utan också renare än kol.
        - solenergi är inte bara renare utan billigare än kol också.
        - solenergi är inte bara billigare än kol utan också renare.
    adding-a-point.3:
      say: S du=you | V identifierade=identify+PAST | X inte=not bara=only | O problemet=problem+DEFINITE | L2 utan=but-rather>but@not-only-with(inte_bara,utan_också) | V2 hittade=find+PAST | X2 [ också=also ] | O2 en=INDEFINITE lösning=solution .
      clauses: 2=main
      also:
        - (S V X / S X V / X V S) O L2 V2 (X2 O2)
        - S X V O L2 X2 V2 O2
    adding-a-point.4:
      say: S vacciner=vaccine+PLURAL | V skyddar=protect | O inte=not bara=only våra=our barn=child+PLURAL | Ob utan=but-rather>but@not-only-with(inte_bara,utan_också) [ också=also ] hela=whole samhället=community+DEFINITE .
      also: vacciner skyddar inte bara våra barn utan hela samhället också.
      not: inte bara våra barn utan > inte bara våra barn men @word-for-this-sense(utan,men) / bara inte våra barn utan / ingen bara våra barn utan @fixed-expression(inte_bara)
    adding-a-point.5:
      say: S hon=she | V är=be | C inte=not bara=only min=my kollega=colleague | Cb utan=but-rather>but@not-only-with(inte_bara,utan_även) [ även=also:även ] min=my närmaste=close-adj+SUPERLATIVE vän=friend .
      not: utan även > men även @word-for-this-sense(utan,men) / och även @fixed-pair(inte_bara,utan_även) / även utan @word-before-word(utan,även)
    one-or-none.1:
      say: S vi=we | V kan=can | L antingen=either@either-or-with(antingen) | Vb skjuta_upp=postpone | O konferensen=conference+DEFINITE | L2 eller=or | V2 hålla=hold-event | O2 den=it:den | P2 på_nätet=online .
      clauses: 2=main
      also:
        - L V S Vb O L2 V2 O2 P2
        - (S V L / L V S) V2 O P2 L2 Vb O2
        - S V (Vb O L2 V2 O2 P2 / V2 O P2 L2 Vb O2) ~L
      not: eller > och / antingen / utan @fixed-pair(antingen,eller)
    one-or-none.2:
      say: S jag=i | V har=have | O varken=neither@neither-nor-with(varken) tid=time | Ob eller=nor ork=energy:ork | M för=for [ ett=INDEFINITE ] gräl=argument-quarrel .
      also:
        - jag har varken ork eller tid för ett gräl.
        - ett gräl har jag varken tid eller ork för.
        - M V S O Ob / O Ob V S M
        - jag har inte tid eller ork för ett gräl.
        - jag har inte ork eller tid för ett gräl.
      not: varken tid eller > inte varken tid eller @single-negative(varken) / varken tid och / varken tid varken @fixed-pair(varken,eller)
    one-or-none.3:
      say: S du=you | V kan=can | Vb lämna_in=submit | O din=your ansökan=application | M antingen=either@either-or-with(antingen) på_nätet=online | Mb eller=or personligen=in-person .
      also:
        - O V S Vb M Mb
        - du kan lämna in din ansökan antingen personligen eller på nätet.
        - du kan antingen lämna in din ansökan på nätet eller personligen.
        - du kan antingen lämna in din ansökan personligen eller på nätet.
        - antingen kan du lämna in din ansökan på nätet eller personligen.
        - antingen kan du lämna in din ansökan personligen eller på nätet.
        - du kan lämna in din ansökan på nätet eller personligen.
        - du kan lämna in din ansökan personligen eller på nätet.
        - din ansökan kan du lämna in på nätet eller personligen.
        - din ansökan kan du antingen lämna in på nätet eller personligen.
        - din ansökan kan du lämna in antingen personligen eller på nätet.
    one-or-none.4:
      say: S varken=neither@neither-nor-with(varken) säljaren=seller+DEFINITE eller=nor tillverkaren=manufacturer+DEFINITE | V svarade=answer+PAST | O på=on mitt=my klagomål=complaint .
      also:
        - O V S
        - varken tillverkaren eller säljaren svarade på mitt klagomål.
      not: eller tillverkaren svarade > eller tillverkaren svarade inte @single-negative(varken) / utan tillverkaren svarade / varken tillverkaren svarade @fixed-pair(varken,eller)
    one-or-none.5:
      say: L@linker-takes-first-place(antingen) antingen=either@either-or-with(antingen) | V är=be | S den_här=this termometern=thermometer+DEFINITE | C trasig=faulty , | L2@linker-takes-first-place(eller_så) eller=or så=thus | V2 har=have | S2 du=you | O2 hög=high feber=fever .
      clauses: 2=main
      also:
        - L V2 S2 O2 , L2 V S C
        - S V L C , L2 V2 S2 O2 / S V C , L2 V2 S2 O2 ~L
        - antingen är den här termometern trasig eller har du hög feber.
    story.1:
      say: S Toms=tom+GENITIVE nya=new efterrätt=dessert | V innehåller=contain | O inte=not bara=only persikor=peach+PLURAL | Ob utan=but-rather>but också=also oliver=olive+PLURAL .
    story.2:
      say: S varken=neither Mia=mia eller=nor Leo=leo | V kan=can äta=eat | O mer=more än=than en=one sked=spoonful .
    story.3:
      say: X ärligt_talat=frankly | V måste=must | S du=you | L@linker-before-verb antingen=either | Vb ändra=change | O receptet=recipe+DEFINITE | L2 eller=or | V2 hitta=find | O2 modigare=brave+COMPARATIVE vänner=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M lite=slightly förnärmad=offended | V tillsätter=add | S Tom=tom | O en_skvätt=some:en_skvätt vinäger=vinegar | L2 och=and | V2 serverar=serve | O2 efterrätten=dessert+DEFINITE | C2 som=as sallad=salad .
      clauses: 2=main
    story.5:
      say: S hans=his vänner=friend+PLURAL | V äter=eat upp=up | O allt=everything | L2 och=and | V2 kallar=call-name | O2 honom=he+OBJECT | C2 ett=INDEFINITE geni=genius .
      clauses: 2=main
  questions:
    - Vad tillsätter Tom i rätten? | Vinäger. | Honung. | Grädde.
    - Vad tycker Mia och Leo om salladen? | De älskar den. | Den är för sur. | Den är för söt.

adding-detail:
  title: Fler detaljer
  patterns:
    owner-or-place:
      name: Beskriva genom ägare eller plats
      shape:
        - O vars S V …
        - O där S V …
      notes: whose-with(vars) where-clause-with(där) relative-word-first
    extra-information:
      name: Lägga till något i förbigående
      shape:
        - S , som V … , V O
        - P , där S V …
      notes: extra-information relative-after-noun word-never-changes(som)
  sentences:
    owner-or-place.1:
      say: S jag=i | V har=have | O en=INDEFINITE kollega=colleague | S2 vars=whose-link@whose-with(vars) dotter=daughter | V2 spelar=play-music | O2 cello=cello .
      clauses: 2=in-O
      not: vars dotter > vems dotter @word-for-this-sense(vars,vems) / som dotter @whose-with(vars) / dotter vars @relative-word-first
    owner-or-place.2:
      say: S det_här=this | V är=be | C stugan=cottage+DEFINITE | P2 där=where-link@where-clause-with(där) | S2 vi=we | V2 tillbringade=spend-time+PAST | O2 vår=our första=first sommar=summer | M2 tillsammans=together .
      clauses: 2=in-C
      also: S V C P2 S2 M2 V2 O2
      not: där vi tillbringade > var vi tillbringade @word-for-this-sense(där,var) / dit vi tillbringade @word-for-this-sense(där,dit) / vi där tillbringade @relative-word-first
    owner-or-place.3:
      say: S passagerare=passenger+PLURAL | S2 vars=whose-link@whose-with(vars) flyg=flight+PLURAL | V2 [ har=PERFECT ] ställts_in=cancel+SUPINE+PASSIVE | V kommer=FUTURE [ att=INFINITIVE ] få=receive | O ersättning=compensation .
      clauses: 2=in-S
    owner-or-place.4:
      say: V vet=know | S du=you | O något=any ställe=place | P2 där=where-link@where-clause-with(där) | S2 jag=i | V2 kan=can hyra=rent-verb | O2 [ en=INDEFINITE ] moped=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V intervjuade=interview-verb+PAST | O en=INDEFINITE författare=author | S2 vars=whose-link@whose-with(vars) första=first roman=novel | V2 blev=become+PAST | C2 [ en=INDEFINITE ] bästsäljare=bestseller .
      clauses: 2=in-O
      not: vars > vems @word-for-this-sense(vars,vems) / som @whose-with(vars) / vars den @word-not-needed(den)
    extra-information.1:
      say: S min=my granne=neighbor , | S2 som=RELATIVE@extra-information | V2 är=be | C2 pensionerad=retired ingenjör=engineer , | V lagade=repair+PAST | O mitt=my teleskop=telescope .
      clauses: 2=in-S
      also: S , C2 , V O ~S2 ~V2
      not: som är > vem är @word-for-this-sense(som,vem) / att är @word-for-this-sense(som,att) / är @word-needed(som)
    extra-information.2:
      say: S [ den=DEFINITE ] gamla=old kvarnen=mill+DEFINITE , | S2 som=RELATIVE@extra-information | V2 stod=stand+PAST>be | C2 tom=empty | T2 i=for-duration årtionden=decade+PLURAL , | V är=be | T nu=now | C [ ett=INDEFINITE ] museum=museum .
      clauses: 2=in-S
      also: S , S2 (V2-C2 T2) , V (T C) / T V S , S2 (V2-C2 T2) , C
    extra-information.3:
      say: S fru_Novak=ms-novak , | S2 som=RELATIVE@extra-information | T2 sällan=seldom | V2 berömmer=praise | O2 någon=anyone , | V kallade=call-name+PAST | O min=my skiss=sketch | C [ för=for>as ] [ ett=INDEFINITE ] mästerverk=masterpiece .
      clauses: 2=in-S
      not: som sällan berömmer > som berömmer sällan @frequency-before-verb / vem sällan berömmer @word-for-this-sense(som,vem) / som hon sällan berömmer @word-not-needed(hon)
    extra-information.4:
      say: S det_här=this tyget=fabric+DEFINITE , | O2 som=RELATIVE@extra-information | S2 jag=i | V2 köpte=buy+PAST | P2 i=in Indien=india , | V är=be färgat=dye+PARTICIPLE | M för=for>by hand=hand .
      clauses: 2=in-S
      not: som jag köpte > vad jag köpte @word-for-this-sense(som,vad) / som jag köpte det @word-not-needed(det) / som köpte jag @subject-before-verb
    extra-information.5:
      say: S Leo=leo | V återvänder=return:återvända | T ofta=often | P till=to Kairo=cairo , | P2 där=where-link@extra-information | S2 han=he | T2 en_gång=once-formerly | V2 studerade=study+PAST | O2 journalistik=journalism .
      clauses: 2=in-P
      also: (S V T / T V S) P , P2 S2 (T2 V2-O2) / P , P2 S2 T2 V2 O2 , V S T
    story.1:
      say: S Mia=mia , | S2 som=RELATIVE | V2 älskar=adore | O2 gamla=old böcker=book+PLURAL , | V hittar=find | O ett=INDEFINITE foto=photo | P i=in en=one av=of dem=they+OBJECT | Pb på=on>at marknaden=market+DEFINITE .
      clauses: 2=in-S
    story.2:
      say: S det=it | V visar=show | O en=INDEFINITE ung=young kvinna=woman | P på=on verandan=porch+DEFINITE till=to>of huset=house+DEFINITE | P2 där=where-link | S2 herr_Silva=mr-silva | V2 bor=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V tar_med=bring | O fotot=photo+DEFINITE | R till=to herr_Silva=mr-silva , | S2 som=RELATIVE | V2 betraktar=gaze | O2 det=it | M2 under=under>in tystnad=silence .
      clauses: 2=in-R
    story.4:
      say: S det_här=this | V är=be | C min=my fru=wife , | O2 vars=whose-link favoritbok=favorite+book | S2 jag=i | V2 lånade_ut=lend+PAST | R2 till=to någon=someone | T2 för=ago+PART fyrtio=forty år=year+PLURAL sedan=ago .
      clauses: 2=in-C
    story.5:
      say: T nästa=next morgon=morning | V hittar=find | S han=he | O just=exactly:just den=that:den boken=book+DEFINITE | P på=on sin=his:sin veranda=porch , | M med=with en=INDEFINITE lapp=note från=from Mia=mia .
  questions:
    - Vad hade hänt med boken? | Herr Silva hade lånat ut den. | Hans fru hade sålt den. | En tjuv hade tagit den.
    - Vad hittar herr Silva nästa morgon? | Sin frus favoritbok. | Ett foto till. | Ett gammalt brev.

decisions:
  title: Beslut
  patterns:
    action-left-out:
      name: Byta ut eller hoppa över en handling
      shape:
        - i stället för att V … V S
        - S V utan att V
      notes: instead-with(i_stället_för_att) without-doing-with(utan_att) verb-form-after(att,INFINITIVE)
    preferring-an-action:
      name: Hellre göra en sak än en annan
      shape:
        - S V hellre än V
        - S föredrar att V framför att V
      notes: preference-with(hellre) fixed-pair(hellre,än) verb-takes-preposition(föredra,framför)
      forms: gärna → hellre, helst
  sentences:
    action-left-out.1:
      say: L2 i_stället_för=instead-of@instead-with(i_stället_för_att) att=INFINITIVE | V2 köpa=buy+INFINITIVE | O2 [ en=INDEFINITE ] ny=new dator=laptop | V lagade=repair+PAST | S jag=i | O den=DEFINITE gamla=old .
      also: S V O L2 V2 O2 / S V , L2 V2 O2 , O
      not: att köpa > köpa @word-needed(att) / att köpte / att köpande @verb-form-after(att,INFINITIVE)
    action-left-out.2:
      say: S han=he | V skrev=sign+PAST | Vb under=sign+PART | O hyreskontraktet=lease+DEFINITE | L2 utan=without@without-doing-with(utan_att) att=INFINITIVE | V2 rådfråga=consult+INFINITIVE | O2 [ en=INDEFINITE ] advokat=lawyer .
      also: L2 V2 O2 V S Vb O / O V S Vb L2 V2 O2 / S V , L2 V2 O2 , Vb O
      not: att rådfråga > rådfråga @word-needed(att) / att rådfrågar / att rådfrågande @verb-form-after(att,INFINITIVE)
    action-left-out.3:
      say: S vi=we | V borde=should | Vb samarbeta=cooperate | L2 i_stället_för=instead-of@instead-with(i_stället_för_att) att=INFINITIVE | V2 skylla_på=blame+INFINITIVE | O2 varandra=each-other .
      also: L2 V2 O2 V S Vb / S V , L2 V2 O2 , Vb
    action-left-out.4:
      say: V kan=can | S du=you | Vb förstå=understand | O den_här=this filmen=movie+DEFINITE | L2 utan=without@without-doing-with(utan_att) att=INFINITIVE | V2 läsa=read+INFINITIVE | O2 undertexterna=subtitle+PLURAL+DEFINITE ?
      also: V S L2 V2 O2 Vb O
      not: att läsa > läsa @word-needed(att) / att läser / att läsande @verb-form-after(att,INFINITIVE)
    action-left-out.5:
      say: L2 i_stället_för=instead-of@instead-with(i_stället_för_att) att=INFINITIVE | V2 sälja=sell+INFINITIVE | O2 sitt=their:sin piano=piano | V skänkte=donate+PAST | S de=they | O det=it | R till=to en=INDEFINITE skola=school .
      also: S V O2 R L2 V2 O / S V O R L2 V2 O2 / L2 V2 O V S O2 R
    preferring-an-action.1:
      say: S jag=i | V går=walk | X hellre=prefer:hellre@preference-with(hellre) | L2 än=than | V2 tar=take-transport | O2 en=INDEFINITE fullsatt=crowded buss=bus .
      also: X V S L2 V2 O2
      not: hellre än > hellre som @fixed-pair(hellre,än) / gärna än / helst än @form-of-word(gärna,hellre)
    preferring-an-action.2:
      say: V vill=want | S du=you | X hellre=prefer:hellre@preference-with(hellre) | Vb hacka=chop | O löken=onion+DEFINITE | L2 eller=or | V2@verb-first-no-subject skala=peel | O2 potatisen=potato+DEFINITE ?
      clauses: 2=main
      also:
        - V S X V2 O2 L2 Vb O / V S Vb O L2 X V2 O2
        - V S Vb O L2 V2 O2 / V S V2 O2 L2 Vb O ~X
    preferring-an-action.3:
      say: S många=many anställda=employee+PLURAL | V föredrar=prefer@preference-with(föredra) | Vb att=INFINITIVE jobba=work | P hemma=at+home:hemma | L2 framför=in-front>than att=INFINITIVE | V2 pendla=commute+INFINITIVE | T2 varje=every dag=day .
      also: S V Vb P L2 T2 V2 / L2 V2 T2 V S Vb P
      not: framför att pendla > till att pendla @verb-takes-preposition(föredra,framför) / framför pendla @word-needed(att) / framför att pendlar @verb-form-after(att,INFINITIVE)
    preferring-an-action.4:
      say: S vi=we | V förlorar=lose | X hellre=prefer:hellre@preference-with(hellre) | O pengar=money | L2 än=than | V2 lurar=deceive | O2 våra=our kunder=client+PLURAL .
      also: (X V S O / S V O X) L2 V2 O2
      not: förlorar hellre pengar än > hellre förlorar pengar än @verb-second / förlorar hellre pengar som @fixed-pair(hellre,än) / förlorar gärna pengar än @form-of-word(gärna,hellre)
    preferring-an-action.5:
      say: S Sara=sara | V föredrar=prefer@preference-with(föredra) | Vb att=INFINITIVE lösa=solve | O problem=problem+PLURAL | L2 framför=in-front>than att=INFINITIVE | V2 klaga=complain+INFINITIVE | O2 [ över=over>about dem=they+OBJECT ] .
    story.1:
      say: S ett=INDEFINITE ansett=prestigious sjukhus=hospital i=in Kanada=canada | V erbjuder=offer | R Sara=sara | O ett=INDEFINITE välbetalt=well-paid jobb=job som=as direktör=director .
    story.2:
      say: L2 i_stället_för=instead-of att=INFINITIVE | V2 fira=celebrate+INFINITIVE | V sopar=sweep | S hon=she | O terrassen=terrace+DEFINITE | L3 utan=without att=INFINITIVE | V3 säga=say+INFINITIVE | O3 ett=INDEFINITE ord=word .
    story.3:
      say: X ärligt_talat=frankly | V behandlar=treat-medically | S jag=i | Xb hellre=prefer:hellre | O patienter=patient+PLURAL | L2 än=than | V2 sitter=sit | P2 i=in möten=meeting+PLURAL | T2 hela=whole>all dagarna=day+PLURAL+DEFINITE .
    story.4:
      say: L@linker-takes-first-place(då) då=then:då | V stannar=stay | S vi=we | P i=in staden=town+DEFINITE | P2 där=where-link | S2 du=you | V2 är=be | C2 lycklig=happy:lycklig .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V är=be | C lättad=relieved , | L2 och=and | S2 Omar=omar | V2 erkänner=confess | L3 att=that-clause | S3 han=he | X3 ändå=anyway | V3 har=PERFECT tappat_bort=lose:tappa_bort+SUPINE | O3 deras=their pass=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Varför vill Sara inte ha jobbet? | Hon behandlar hellre patienter. | Lönen är låg. | Det är för kallt i Kanada.
    - Vad erkänner Omar? | Att han har tappat bort passen. | Att han har köpt biljetterna. | Att han är flygrädd.

in-a-meeting:
  title: På möte
  patterns:
    said-or-believed:
      name: Vad som sägs eller antas
      shape:
        - S sägs Vb …
        - S väntas Vb …
      notes: hearsay-with(sägs) passive-with(-s) plain-verb-with(sägs)
      forms:
        - säga → sägs
        - vänta → väntas
        - tro → tros
    recommending-and-insisting:
      name: Rekommendera och kräva
      shape:
        - S föreslår att S V
        - S kräver att S ska V
      notes: that-clause-with(att) content-after-verb
      forms: kräver att de ska → krävde att de skulle
  sentences:
    said-or-believed.1:
      say: S [ den=DEFINITE ] nya=new direktören=director+DEFINITE | V sägs=say+PASSIVE@hearsay-with(sägs) | Vb vara=be | C mycket=very krävande=demanding .
      not: sägs vara > säger vara @form-needed(PASSIVE) / sägs är / sägs att vara @plain-verb-with(sägs)
    said-or-believed.2:
      say: S vår=our vinst=profit | V väntas=expect+PASSIVE@hearsay-with(väntas) | Vb stiga=rise | M betydligt=significantly | T nästa=next år=year .
      also: T V S Vb M / S V T Vb M
      not: väntas stiga > väntar stiga @form-needed(PASSIVE) / väntas stiger @plain-verb-with(väntas) / är väntas stiga @word-not-needed(är)
    said-or-believed.3:
      say: S en=INDEFINITE trasig=faulty kabel=cable | V tros=believe+PASSIVE@hearsay-with(tros) | Vb ha=PERFECT orsakat=cause+SUPINE | O branden=fire-blaze+DEFINITE .
    said-or-believed.4:
      say: S de=DEFINITE två=two bolagen=corporation+PLURAL+DEFINITE | V uppges=report-verb+PASSIVE@hearsay-with(uppges) | Vb planera=plan-verb | O en=INDEFINITE fusion=merger .
    said-or-believed.5:
      say: S projektet=project+DEFINITE | V beräknas=estimate+PASSIVE@hearsay-with(beräknas) | Vb ta=take-time | O ett=INDEFINITE årtionde=decade .
      not: beräknas ta > beräknar ta @form-needed(PASSIVE) / beräknas tar @plain-verb-with(beräknas) / är beräknas ta @word-not-needed(är)
    recommending-and-insisting.1:
      say: S jag=i | V rekommenderar=recommend | L2 att=that-clause@that-clause-with(att) | S2 du=you | V2 gör=make | O2 en=INDEFINITE säkerhetskopia=backup av=of dina=your data=data .
      clauses: 2=O
      not: att du gör > att du göra @form-needed(PRESENT) / att gör du @subject-before-verb / som du gör @word-for-this-sense(att,som)
    recommending-and-insisting.2:
      say: S fru_Novak=ms-novak | V insisterar=insist på=on@verb-takes-preposition(insistera,på) | L2 att=that-clause | S2 alla=all>every anställda=employee+PLURAL | V2 ska=should:ska vara=be | C2 punktliga=punctual .
      clauses: 2=O
      also: fru Novak insisterar på att alla anställda är punktliga.
      not: ska vara > vara @word-needed(ska) / ska att vara / ska är @plain-verb-with(ska)
    recommending-and-insisting.3:
      say: S jag=i | V föreslår=suggest | L2 [ att=that-clause@that-clause-with(att) ] | S2 vi=we | V2 skjuter_upp=postpone | O2 reklamkampanjen=advertising+campaign+DEFINITE | T2 till=to>until våren=spring+DEFINITE .
      clauses: 2=O
    recommending-and-insisting.4:
      say: S arbetarna=worker+PLURAL+DEFINITE | V krävde=demand+PAST | L2 att=that-clause | S2 företaget=company+DEFINITE | V2 skulle=should:ska+PAST@reported-tense-shifts höja=raise | O2 deras=their löner=wage+PLURAL .
      clauses: 2=O
      not: företaget skulle höja > företaget höja @word-needed(skulle) / skulle företaget höja @subject-before-verb / företaget skulle stiga @transitive-pair(stiga,höja)
    recommending-and-insisting.5:
      say: V rekommenderar=recommend | S du=you | L2 att=that-clause@that-clause-with(att) | S2 jag=i | V2 letar_efter=look-for | O2 en=INDEFINITE annan=other leverantör=supplier ?
      clauses: 2=O
    story.1:
      say: S den=DEFINITE nya=new kunden=client+DEFINITE , en=INDEFINITE förmögen=wealthy bankir=banker , | V sägs=say+PASSIVE | Vb hata=hate | O att=INFINITIVE vänta=wait .
    story.2:
      say: S jag=i | V insisterar=insist på=on | L2 att=that-clause | S2 du=you | V2 är=be | P2 här=here | T2 prick=precisely:prick klockan=oclock nio=nine | T2b i_morgon=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V kommer=come>arrive | T tjugo=twenty minuter=minute+PLURAL för=too sent=late-adv | L2 och=and | V2 går=go>enter | M2 nervöst=nervously | P2 in_i=into ett=INDEFINITE tomt=empty konferensrum=conference-room .
      clauses: 2=main
    story.4:
      say: V har=PERFECT | S vi=we | Vb förlorat=lose+SUPINE | O kunden=client+DEFINITE | M på_grund_av=because-of mig=i+OBJECT ?
    story.5:
      say: S han=he | V väntas=expect+PASSIVE | T klockan=oclock tio=ten , | L2 men=but | S2 jag=i | V2 sa=say+PAST | O2 nio=nine | L3 eftersom=because | S3 jag=i | V3 känner=know-person>know | O3 dig=you+OBJECT | M3 väl=well:väl .
      clauses: 2=main 3=under-2
  questions:
    - Hur sen är Mia? | Tjugo minuter. | Fem minuter. | En timme.
    - Varför är kunden inte där? | Mötet börjar senare. | Han har redan gått. | Han missade tåget.

two-sides:
  title: Två sidor
  patterns:
    contrasting-facts:
      name: Ställa två fakta mot varandra
      shape: S V … , medan S V …
      notes: whereas-with(medan) parallel-halves
    despite-obstacles:
      name: Vad som gäller trots ett hinder
      shape:
        - trots … V S
        - S V även om S V
      notes: despite-with(trots) even-if-with(även_om) verb-second
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V är=be | C optimist=optimist , | L2 medan=whereas@whereas-with(medan) | S2 hans=his fru=wife | V2 är=be | C2 pessimist=pessimist .
      also: L2 S V C V2 S2 C2 / L2 S2 V2 C2 V S C / S2 V2 C2 , L2 S V C
      not: medan hans fru är > medan är hans fru @subject-before-verb / medan sin fru är @word-for-this-sense(hans,sin) / mellan hans fru är @word-for-this-sense(medan,mellan)
    contrasting-facts.2:
      say: S jag=i | V gillar=like | O samtida=contemporary arkitektur=architecture , | L2 medan=whereas@whereas-with(medan) | S2 min=my storebror=older-brother | V2 föredrar=prefer | O2 medeltida=medieval slott=castle+PLURAL .
      also: L2 S V O V2 S2 O2 / L2 S2 V2 O2 V S O / S2 V2 O2 , L2 S V O / S V2 O , L2 S2 V O2
    contrasting-facts.3:
      say: S befolkningen=population+DEFINITE i=in städerna=town+PLURAL+DEFINITE>urban | V växer=grow , | L2 medan=whereas@whereas-with(medan) | S2 befolkningen=population+DEFINITE på=on landsbygden=countryside+DEFINITE>rural | V2 krymper=shrink .
      also:
        - L2 S V V2 S2 / L2 S2 V2 V S / S2 V2 , L2 S V
        - befolkningen växer i städerna, medan befolkningen krymper på landsbygden.
        - befolkningen växer i städerna, medan befolkningen på landsbygden krymper.
        - i städerna växer befolkningen, medan befolkningen på landsbygden krymper.
        - befolkningen i städerna växer, medan befolkningen krymper på landsbygden.
        - i städerna växer befolkningen, medan befolkningen krymper på landsbygden.
        - medan befolkningen växer i städerna krymper befolkningen på landsbygden.
    contrasting-facts.4:
      say: S du=you | V har=have | O [ en=INDEFINITE ] fast=fixed lön=salary , | L2 medan=whereas@whereas-with(medan) | S2 min=my inkomst=income | V2 ändras=change-intransitive | T2 varje=every månad=month .
      also: L2 S V O V2 S2 T2 / L2 S2 V2 T2 V S O / S2 V2 T2 , L2 S V O
      not: medan min inkomst ändras > medan ändras min inkomst @subject-before-verb / under min inkomst ändras @word-for-this-sense(medan,under) / medan min inkomst ändrar @transitive-pair(ändras,ändra)
    contrasting-facts.5:
      say: S ugglor=owl+PLURAL | V jagar=hunt | T oftast=usually | Tb på=on>at natten=night+DEFINITE , | L2 medan=whereas@whereas-with(medan) | S2 örnar=eagle+PLURAL | V2 jagar=hunt | T2 på=on>in dagen=daytime+DEFINITE .
      also: L2 S T V Tb V2 S2 T2 / L2 S2 V2 T2 V S T Tb / T V S Tb , L2 S2 V2 T2 / S2 V2 T2 , L2 S T V Tb
      not: medan örnar jagar > medan jagar örnar @subject-before-verb / mellan örnar jagar @word-for-this-sense(medan,mellan) / medan att örnar jagar @word-not-needed(att)
    despite-obstacles.1:
      say: M trots=despite@despite-with(trots) det=DEFINITE kraftiga=heavy-intense regnet=rain+DEFINITE | V fullföljde=finish:fullfölja+PAST | S hon=she | O sitt=her:sin första=first maratonlopp=marathon .
      also: S V (O M)
      not: fullföljde hon > hon fullföljde @verb-second / men fullföljde hon @word-not-needed(men) / fullföljt hon @form-needed(PAST)
    despite-obstacles.2:
      say: S jag=i | V ska=FUTURE | Vb fortsätta=continue | Vc [ att=INFINITIVE ] skriva=write | L2 även_om=even-if@even-if-with(även_om) | S2 ingen=nobody | V2 ger_ut=publish:ge_ut | O2 min=my roman=novel .
      also:
        - L2 S2 V2 O2 V S Vb Vc
        - även om ingen ger ut min roman ska jag ändå fortsätta att skriva.
        - även om ingen ger ut min roman ska jag fortsätta att skriva ändå.
        - jag ska ändå fortsätta att skriva, även om ingen ger ut min roman.
        - jag ska fortsätta att skriva ändå, även om ingen ger ut min roman.
      not: även_om ingen ger_ut > även_om ger_ut ingen @subject-before-verb / även_om ingen inte ger_ut @single-negative(ingen) / ändå ingen ger_ut @word-for-this-sense(även_om,ändå)
    despite-obstacles.3:
      say: M trots=despite@despite-with(trots) sin=his:sin blygsamma=modest-small pension=pension | V hjälper=help | S han=he | T alltid=always | O sina=his:sin grannar=neighbor+PLURAL | Mb generöst=generously .
      also: M V S T (O Mb) / S V T (O Mb) M / S V M T (O Mb)
      not: trots > trots att @word-not-needed(att) / trots av @word-not-needed(av) / fastän @word-for-this-sense(trots,fastän)
    despite-obstacles.4:
      say: S ni=you-plural | V måste=must | Vb följa=follow>obey | O reglerna=rule+PLURAL+DEFINITE | L2 även_om=even-if@even-if-with(även_om) | S2 de=they | V2 verkar=seem | C2 absurda=absurd .
      also: L2 S2 V2 C2 V S Vb O / O V S Vb L2 S2 V2 C2
    despite-obstacles.5:
      say: M trots=despite@despite-with(trots) flera=several bakslag=setback+PLURAL | V är=be | S vi=we | T fortfarande=still | C optimistiska=optimistic | Mb om=about resultatet=outcome+DEFINITE .
      also: S V T C Mb M / S V (M T) C Mb / M V S C Mb T / T V S C Mb M
    story.1:
      say: S Nina=nina | V vill=want | Vb titta_på=watch | O stjärnorna=star+PLURAL+DEFINITE , | L2 medan=whereas | S2 Leo=leo | V2 vill=want | V2b stanna=stay | P2 vid=at>next-to den=DEFINITE öppna_spisen=fireplace+DEFINITE .
    story.2:
      say: S jag=i | V ska=FUTURE gå=go | P upp=up på=on kullen=hill+DEFINITE | L2 även_om=even-if | S2 jag=i | V2 måste=must gå=go | M2 ensam=alone .
    story.3:
      say: M trots=despite den=DEFINITE iskalla=icy vinden=wind+DEFINITE | V bär=carry | S Leo=leo | O hennes=her teleskop=telescope | L2 och=and | V2 muttrar=grumble | T2 hela_tiden=constantly .
      clauses: 2=main
    story.4:
      say: P på=on>at toppen=top+DEFINITE | V tittar=look | S han=he | Pb i=in>through teleskopet=telescope+DEFINITE | L2 och=and | V2 flämtar=gasp | M2 av=of>in häpnad=amazement .
      clauses: 2=main
    story.5:
      say: T två=two timmar=hour+PLURAL senare=later | V vill=want | S Nina=nina | M till_varje_pris=desperately:till_varje_pris | Vb gå=go | P hem=home:hem , | L2 medan=whereas | S2 Leo=leo | V2 vägrar=refuse | V2b ge_sig_av=leave:ge_sig_av .
  questions:
    - Vad gör Leo på vägen upp? | Han bär teleskopet. | Han sjunger en sång. | Han fotograferar.
    - Vem vill gå hem till slut? | Nina. | Leo. | Båda två.
