understatement:
  title: Understatement
  patterns:
    double-negative:
      name: Saying yes by denying the opposite
      shape:
        - S V not un+C
        - S V not without …
      notes: double-negative
      forms:
        - usual → not unusual
        - possible → not impossible
    dry-irony:
      name: Speaking with dry irony
      shape:
        - S V hardly C
        - S V anything but C
        - S V not exactly C
      notes: understatement-with(hardly) far-from-with(anything_but)
  sentences:
    double-negative.1:
      say: S@placeholder-subject(it) it=PLACEHOLDER | V is=be not=not@double-negative | C unusual=unusual | S2 for=for prices=price | V2 to=INFINITIVE fluctuate=fluctuate | T2 at=at this=this time=time of=of year=year .
      clauses: 2=S
      also:
        - T2 , S V C S2 V2
        - S V C T2 S2 V2
        - for prices to fluctuate at this time of year is not unusual.
      not: not unusual > no unusual / none unusual @negation-with(not) / unusual not @word-before-word(not,unusual)
    double-negative.2:
      say: S your=your proposal=proposal | V is=be not=not@double-negative | C without=without merit=merit , | L2 but=but | S2 it=it | V2 needs=need | O2 a=INDEFINITE more=more realistic=realistic budget=budget .
      clauses: 2=main
      not: not without merit > no without merit @negation-with(not) / without not merit @word-before-word(not,without) / not without of merit @word-not-needed(of)
    double-negative.3:
      say: S [ a=INDEFINITE ] reconciliation=reconciliation between=between the=DEFINITE two=two families=family | V is=be not=not@double-negative | C impossible=impossible , | T even=even now=now .
      also:
        - T , S V C
        - S , T , V C
        - a reconciliation between the two families is, even now, not impossible.
        - a reconciliation is not impossible between the two families, even now.
        - even now, a reconciliation is not impossible between the two families.
      not: is not impossible > is no impossible @negation-with(not) / not is impossible @word-before-word(is,not) / does not impossible @word-needed(is)
    double-negative.4:
      say: S I=i | V cannot=can+not say=say | L2 [ that=that-clause ] | S2 I=i | V2 feel=feel | O2 no=none@double-negative nostalgia=nostalgia for=for my=my years=year as=as a=INDEFINITE student=student .
      clauses: 2=O
      also: I cannot say that I feel no nostalgia for my student years.
      not: feel no nostalgia > no feel nostalgia / feel nostalgia no @word-before-noun(no) / feel none nostalgia @word-for-this-sense(no,none)
    double-negative.5:
      say: S we=we | V are=be not=not@double-negative | C unaware=unaware | O of=of the=DEFINITE risks=risk of=of such=such an=INDEFINITE arduous=arduous journey=journey .
      not: not unaware of > no unaware of @negation-with(not) / unaware not of @word-before-word(not,unaware) / not unaware to @verb-takes-preposition(unaware,of)
    dry-irony.1:
      say: V2@infinitive-first losing=lose+GERUND | O2 three=three umbrellas=umbrella | T2 in=in one=one week=week | V is=be | X@adverb-after-verb hardly=hardly-ironic@understatement-with(hardly) | C proof=proof of=of [ an=INDEFINITE ] infallible=infallible memory=memory .
      clauses: 2=S
      also:
        - losing three umbrellas in one week is no proof of an infallible memory.
        - losing three umbrellas in one week isn't proof of an infallible memory.
      not: is hardly > does hardly @word-needed(is) / isn't hardly / is hardly no @single-negative(hardly)
    dry-irony.2:
      say: S our=our hotel=hotel between=between the=DEFINITE airport=airport and=and the=DEFINITE highway=highway | V was=be+PAST | C anything_but=anything-but@far-from-with(anything_but) tranquil=tranquil .
      also:
        - our hotel between the highway and the airport was anything but tranquil.
        - between the airport and the highway, our hotel was anything but tranquil.
      not: anything_but tranquil > tranquil anything_but @word-before-word(anything_but,tranquil) / anything_but of tranquil @word-not-needed(of) / anything_but than tranquil @word-not-needed(than)
    dry-irony.3:
      say: M@manner-first judging_by=judging-by your=your message=message , | S brevity=brevity | V is=be not=not | X@adverb-after-verb exactly=exactly@understatement-with(not_exactly) | C your=your greatest=great-degree+SUPERLATIVE strength=strong-point .
      also:
        - S V X C , M
        - S , M , V X C
        - M , C V X S
        - C V X S , M
      not: is not exactly > is no exactly @negation-with(not) / is not exact @word-for-this-sense(exactly,exact) / not is exactly @word-before-word(is,not)
    dry-irony.4:
      say: S two=two carrots=carrot and=and a=INDEFINITE cold=cold potato=potato | V are=be | X@adverb-after-verb hardly=hardly-ironic@understatement-with(hardly) | C an=INDEFINITE opulent=opulent dinner=dinner .
      also:
        - a cold potato and two carrots are hardly an opulent dinner.
        - two carrots and a cold potato are no opulent dinner.
      not: are hardly > are hard @word-for-this-sense(hardly,hard) / are hardly no @single-negative(hardly) / do hardly @word-needed(are)
    dry-irony.5:
      say: S her=her explanation=explanation , | Sb@aside-after-phrase full=full of=of technical=technical jargon=jargon , | V was=be+PAST | C anything_but=anything-but@far-from-with(anything_but) helpful=helpful | R to=to a=INDEFINITE beginner=beginner .
      also:
        - R , S , Sb , V C
        - Sb , S V C R
        - S , Sb , V , R , C
        - her explanation was full of technical jargon, anything but helpful to a beginner.
      not: anything_but helpful > helpful anything_but @word-before-word(anything_but,helpful) / anything_but helpfully @word-for-this-sense(helpful,helpfully) / anything_but than helpful @word-not-needed(than)
    story.1:
      say: T after=after hours=hour of=of painstaking=painstaking work=work-noun , | S Omar=omar | V served=serve+PAST | R Sara=sara | O a=INDEFINITE completely=completely black=black birthday=birthday cake=cake .
    story.2:
      say: S it=it | V is=be | X@adverb-after-verb hardly=hardly-ironic@understatement-with(hardly) | C a=INDEFINITE masterpiece=masterpiece , | L2 but=but | S2 the=DEFINITE middle=middle | V2 is=be not=not@double-negative | C2 entirely=entirely without=without flavor=flavor .
      clauses: 2=main
    story.3:
      say: M@manner-first indignant=indignant , | S Omar=omar | V tried=try+PAST | Vb to=INFINITIVE cut=cut | O a=INDEFINITE slice=slice , | L2 and=and | S2 the=DEFINITE knife=knife | V2 broke=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T then=then | S Tom=tom | V arrived=arrive+PAST | M with=with an=INDEFINITE impeccable=impeccable cake=cake , | O2 which=RELATIVE | S2 Sara=sara | V2 had=PAST_PERFECT ordered=order+PARTICIPLE | T2 a=INDEFINITE week=week beforehand=beforehand .
      clauses: 2=in-M
    story.5:
      say: T after=after ten=ten years=year of=of marriage=marriage , | X@aside-after-phrase my=my dear=dear , | S this=this calamity=calamity | V was=be+PAST not=not@double-negative | C wholly=wholly unexpected=unexpected .
  questions:
    - What happened when Omar tried to cut a slice? | The knife broke. | The plate fell. | He hurt his finger.
    - Why did Tom bring a cake? | Sara had ordered it. | Omar had called for help. | It was left over at the restaurant.

speeches:
  title: Speeches
  patterns:
    rhetorical-question:
      name: Asking a question that needs no answer
      shape:
        - who … V … ?
        - how could S Vb … ?
        - do S really Vb … ?
      notes: rhetorical-question
    balanced-opposites:
      name: Balancing two opposites
      shape:
        - S V C , while S V C
        - not … but …
      notes: parallel-halves whereas-with(while) fixed-pair(not,but)
  sentences:
    rhetorical-question.1:
      say: S who=who@rhetorical-question among=among us=we | V has=PERFECT | T@frequency-before-verb never=never | Vb succumbed=succumb+PARTICIPLE | O to=to the=DEFINITE temptation=temptation | V2@infinitive-first to=INFINITIVE postpone=postpone | O2 a=INDEFINITE difficult=difficult task=task ?
      clauses: 2=in-O
      also:
        - S T V Vb O V2 O2
        - who among us never succumbed to the temptation to postpone a difficult task?
        - among us, who has never succumbed to the temptation to postpone a difficult task?
      not: has never succumbed > has never succumb / has never succumbing @verb-form-after(has,PARTICIPLE) / does has never succumbed @word-not-needed(does)
    rhetorical-question.2:
      say: O what=what@rhetorical-question | V will=FUTURE | S posterity=posterity | Vb think=think | Ob of=about us=we | L2 if=if | S2 we=we | V2 squander=squander | O2 everything=everything | O3 [ that=RELATIVE ] | S3 we=we | V3 have=PERFECT inherited=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - L2 S2 V2 O2 O3 S3 V3 , O V S Vb Ob
        - what will posterity think of us if we squander everything that we inherited?
        - if we squander everything that we inherited, what will posterity think of us?
      not: will posterity think > posterity will think / will think posterity @subject-after-verb-in-question / will posterity thinks @plain-verb-with(will)
    rhetorical-question.3:
      say: C what=what@rhetorical-question use=use-benefit | V is=be | S great=great-degree talent=talent | M@manner-after-verb without=without the=DEFINITE tenacity=tenacity | V2@infinitive-first to=INFINITIVE finish=finish | O2 the=DEFINITE work=work-noun ?
      clauses: 2=in-M
      also:
        - M V2 O2 , C V S
        - how useful is great talent without the tenacity to finish the work?
        - without the tenacity to finish the work, how useful is great talent?
      not: what use is great talent > what use great talent is @subject-after-verb-in-question / how use is great talent / what useful is great talent @fixed-expression(what_use_is)
    rhetorical-question.4:
      say: M how=how@rhetorical-question | V could=can+CONDITIONAL | S I=i | Vb condone=condone | O such=such callous=callous behavior=behavior | L2 and=and | X2@adverb-before-verb still=nevertheless | V2@verb-before-object call=call-name | O2 myself=self | C2 a=INDEFINITE doctor=doctor ?
      clauses: 2=main
      also:
        - how could I call myself a doctor and still condone such callous behavior?
        - M V S Vb O L2 V2 O2 C2 X2
        - how could I condone such callous behavior and call myself a doctor?
      not: could I condone > I could condone @subject-after-verb-in-question / could I to condone / could I condoning @plain-verb-with(could)
    rhetorical-question.5:
      say: V do=AUXILIARY | S you=you-plural | X@adverb-before-verb really=really@rhetorical-question | Vb believe=believe | L2 [ that=that-clause ] | S2 clean=clean water=water | V2 is=be | C2 just=only a=INDEFINITE commodity=commodity like=like-similar any=any other=other ?
      clauses: 2=O
      also:
        - do you really believe that clean water is a commodity just like any other?
        - do you really believe that clean water is just like any other commodity?
        - do you really believe that clean water is a commodity like any other?
    balanced-opposites.1:
      say: S trust=trust-noun | V is=PASSIVE built=build+PARTICIPLE | T over=during many=many years=year , | L2 but=but@parallel-halves | S2 [ it=it ] | V2 is=PASSIVE lost=lose+PARTICIPLE | T2 in=in seconds=second-time .
      clauses: 2=main
      also:
        - T S V , L2 (T2 S2 V2 / S2 V2 T2)
        - trust is built over many years but lost in seconds.
        - trust is lost in seconds, but it is built over many years.
      not: is lost > is lose / is losing / is loses @verb-form-after(is,PARTICIPLE)
    balanced-opposites.2:
      say: S fame=fame | V is=be | C loud=loud and=and ephemeral=ephemeral , | L2 while=whereas@parallel-halves | S2 true=genuine friendship=friendship | V2 is=be | C2 quiet=quiet and=and lasting=lasting .
      also:
        - L2 S2 V2 C2 , S V C
        - while fame is loud and ephemeral, true friendship is quiet and lasting.
        - true friendship is quiet and lasting, while fame is loud and ephemeral.
        - fame is ephemeral and loud, while true friendship is lasting and quiet.
        - fame is ephemeral and loud, while true friendship is quiet and lasting.
        - fame is loud and ephemeral, while true friendship is lasting and quiet.
      not: quiet and lasting > quietly and lasting / quiet and lastingly / quiet and to last @parallel-halves
    balanced-opposites.3:
      say: S we=we | V have=PERFECT come=come+PARTICIPLE | L2 not=not to=so-that | V2 lament=lament | O2 the=DEFINITE past=past-noun | L3 but=but-rather@parallel-halves to=so-that | V3 prepare=prepare | O3 for=for the=DEFINITE future=future .
      clauses: 3=beside-2
      also:
        - we have not come to lament the past but to prepare for the future.
        - we have come to prepare for the future, not to lament the past.
        - we come not to lament the past but to prepare for the future.
      not: but to prepare > but preparing / but to preparing / but for prepare @parallel-halves
    balanced-opposites.4:
      say: M@emphasis-first in=in solitude=solitude | S I=i | V learned=learn+PAST | Vb to=INFINITIVE understand=understand | O myself=self , | L2 and=and | M2@emphasis-first in=in@parallel-halves company=companionship | S2 I=i | V2 learned=learn+PAST | V2b to=INFINITIVE understand=understand | O2 others=other+PLURAL .
      clauses: 2=main
      also:
        - (M S V Vb O / S V Vb O M / S V M Vb O) , L2 (M2 S2 V2 V2b O2 / S2 V2 V2b O2 M2 / S2 V2 M2 V2b O2)
        - in solitude I learned to understand myself, and in company to understand others.
        - in company I learned to understand others, and in solitude I learned to understand myself.
        - I learned to understand myself in solitude and others in company.
        - I learned in solitude to understand myself, and in company to understand others.
        - I learned to understand myself in solitude and to understand others in company.
    balanced-opposites.5:
      say: M@manner-first with=with every=every new=new friend=friend , | S our=our sorrows=sorrow | V diminish=diminish | L2 and=and@parallel-halves | S2 our=our joys=joy | V2 multiply=multiply .
      clauses: 2=main
      also:
        - S V L2 S2 V2 M
        - M , S2 V2 L2 S V
        - S2 V2 L2 S V M
        - with every new friend, our sorrows diminish and joys multiply.
      not: joys multiply > joys multiplying / joys to multiply @parallel-halves / joys multiplies @verb-agrees
    story.1:
      say: S the=DEFINITE town=town | V planned=plan-verb+PAST | Vb to=INFINITIVE demolish=demolish | O the=DEFINITE derelict=derelict old=old bridge=bridge , | L2 so=so | S2 Mr._Silva=mr-silva | V2 rose=rise+PAST>stand-up | L3 to=so-that | V3 speak=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S which=which@rhetorical-question of=of you=you-plural | V did=AUXILIARY+PAST not=not learn=learn | Vb to=INFINITIVE fish=fish-verb | P from=from that=that bridge=bridge | T as=as a=INDEFINITE child=child ?
    story.3:
      say: S it=it | V supported=support+PAST | O us=we | T in=in our=our youth=youth , | L2 and=and@parallel-halves | S2 we=we | V2 must=must support=support | O2 it=it | T2 in=in its=its old_age=old-age .
      clauses: 2=main
    story.4:
      say: T after=after resounding=resounding applause=applause , | S someone=someone | V asked=ask+PAST | T2@opener-first(how_long) how_long=how-long | S2 it=PLACEHOLDER | V2 would=CONDITIONAL take=take-time | V2b to=INFINITIVE plan=plan-verb | O2 the=DEFINITE repairs=repair-noun .
      clauses: 2=O
    story.5:
      say: S Mr._Silva=mr-silva | V took=take+PAST | P from=from his=his bag=bag | O@long-phrase-last the=DEFINITE meticulous=meticulous drawings=technical-drawing | O2 that=RELATIVE | S2 he=he | V2 had=PAST_PERFECT finished=finish+PARTICIPLE | T2 twenty=twenty years=year earlier=earlier .
      clauses: 2=in-O
  questions:
    - What did Mr. Silva remind his listeners of? | Learning to fish. | Walking to school. | A great flood.
    - What was in his bag? | Drawings for the repairs. | Photographs of his wife. | A stone from the bridge.

contracts:
  title: Contracts
  patterns:
    rights-and-duties:
      name: Stating rights and duties
      shape:
        - S V entitled to Vb
        - S V obliged to Vb
        - S V the right to …
      notes: formal-right-with(entitled_to) formal-duty-with(obliged_to) formal-duty-with(required_to)
    remote-condition:
      name: Providing for an unlikely case
      shape:
        - should S Vb … , S will V
        - if S were to Vb … , S would V
        - in the unlikely event of … , S will V
      notes: remote-condition-with(should) verb-first-in-condition remote-condition-with(were_to)
      forms: if you fail → should you fail
  sentences:
    rights-and-duties.1:
      say: S the=DEFINITE tenant=tenant | V is=be | C entitled=entitled@formal-right-with(entitled_to) | Vb to=INFINITIVE use=use | O the=DEFINITE garden=garden | L2 and=and | V2 is=be | C2 obliged=obliged@formal-duty-with(obliged_to) | V2b to=INFINITIVE maintain=maintain | O2 it=it .
      clauses: 2=main
      also:
        - the tenant is obliged to maintain the garden and is entitled to use it.
        - the tenant is entitled to use the garden and obliged to maintain it.
        - the tenant is obliged to maintain the garden and entitled to use it.
        - the tenant is entitled to use and obliged to maintain the garden.
      not: entitled to use > entitled use / entitled for use @verb-linker(to) / entitled to using @plain-verb-with(to)
    rights-and-duties.2:
      say: S all=all employees=employee | V are=PASSIVE required=require+PARTICIPLE@formal-duty-with(required_to) | Vb to=INFINITIVE adhere=adhere | O to=to the=DEFINITE laboratory's=laboratory+POSSESSIVE stringent=stringent safety=safety rules=rule .
      also:
        - employees are all required to adhere to the laboratory's stringent safety rules.
        - all employees are to adhere to the laboratory's stringent safety rules.
      not: required to adhere > required adhere / required adhering @verb-linker(to) / require to adhere @verb-form-after(are,PARTICIPLE)
    rights-and-duties.3:
      say: S the=DEFINITE contract=contract | V stipulates=stipulate | L2 [ that=that-clause ] | S2 we=we | V2 must=must@formal-duty-with(must) pay=pay | O2 each=every invoice=invoice | T2 within=within thirty=thirty days=day .
      clauses: 2=O
      also:
        - S V L2 T2 S2 V2 O2
        - the contract stipulates that we pay each invoice within thirty days.
      not: must pay > must to pay / must paying / must paid @plain-verb-with(must)
    rights-and-duties.4:
      say: M@manner-first as=as [ the=DEFINITE ] sole=sole beneficiary=beneficiary , | S you=you | V have=have | O the=DEFINITE right=right-entitlement@formal-right-with(the_right_to) | V2@infinitive-first to=INFINITIVE accept=accept or=or refuse=refuse | O2 the=DEFINITE inheritance=inheritance .
      clauses: 2=in-O
      also:
        - S V O V2 O2 M
        - S , M , V O V2 O2
        - S V O , M , V2 O2
        - as the sole beneficiary, you have the right to refuse or accept the inheritance.
        - you have the right to refuse or accept the inheritance as the sole beneficiary.
      not: right to accept > right accept / right of accept / right for accept @verb-linker(to)
    rights-and-duties.5:
      say: S every=every participant=participant | V has=have | O a=INDEFINITE right=right-entitlement@formal-right-with(a_right_to) to=to anonymity=anonymity , | O2b which=RELATIVE | S2 the=DEFINITE researchers=researcher | V2 have=have | O2 a=INDEFINITE duty=duty@formal-duty-with(a_duty_to) | V2b to=INFINITIVE protect=protect .
      clauses: 2=in-O
      also:
        - every participant has the right to anonymity, which researchers have a duty to protect.
        - every participant has a right to anonymity, which researchers have a duty to protect.
        - every participant has a right to anonymity, which researchers have the duty to protect.
    remote-condition.1:
      say: V2@verb-first-in-condition should=AUXILIARY>if@remote-condition-with(should) | S2@subject-after-verb either=any party=party-contract | V2b fail=fail-to | V2c to=INFINITIVE meet=fulfill | O2 [ its=its ] contractual=contractual obligations=obligation , | S the=DEFINITE agreement=agreement | V will=FUTURE end=end-verb | T immediately=immediately .
      also:
        - S V T V2 S2 V2b V2c O2
        - should either party fail to meet its contractual obligations, the agreement will immediately end.
        - the agreement will immediately end should either party fail to meet its contractual obligations.
        - should either party fail to meet its contractual obligations, the agreement would end immediately.
        - the agreement would end immediately should either party fail to meet its contractual obligations.
      not: should either party fail > should either party fails / should either party failing @plain-verb-with(should) / would either party fail @remote-condition-with(should)
    remote-condition.2:
      say: V2@verb-first-in-condition should=AUXILIARY>if@remote-condition-with(should) | S2@subject-after-verb you=you | V2b fail=fail-to | V2c to=INFINITIVE repay=repay | O2 the=DEFINITE loan=loan | T2 on_time=on-time , | S additional=additional interest=interest-money | V will=FUTURE accrue=accrue .
      also: S V V2 S2 V2b V2c O2 T2
      not: should you fail > should you to fail / should you failed @plain-verb-with(should) / you should fail @verb-first-in-condition
    remote-condition.3:
      say: M@manner-first in=in the=DEFINITE unlikely=unlikely event=case@remote-condition-with(in_the_unlikely_event_of) of=of [ a=INDEFINITE ] dispute=dispute , | S an=INDEFINITE independent=independent expert=expert | V will=FUTURE mediate=mediate .
      also: S V M
      not: in the unlikely event of > in the unlikely event from / on the unlikely event of / at the unlikely event of @fixed-expression(in_the_unlikely_event_of)
    remote-condition.4:
      say: V2@verb-first-in-condition should=AUXILIARY>if@remote-condition-with(should) | S2@subject-after-verb [ any=any ] doubt=doubt-noun | V2b arise=arise | M2 about=about the=DEFINITE painting's=painting+POSSESSIVE authenticity=authenticity , | S we=we | V will=FUTURE refund=refund-verb | O the=DEFINITE full=whole price=price .
      also:
        - V2 S2 M2 V2b , S V O
        - S V O V2 S2 (V2b M2)
      not: should any doubt arise > should any doubt arises / should any doubt to arise @plain-verb-with(should) / any doubt should arise @verb-first-in-condition
    remote-condition.5:
      say: L2 if=if | S2 the=DEFINITE buyers=buyer | V2 were=AUXILIARY+SUBJUNCTIVE@remote-condition-with(were_to) | V2b to=INFINITIVE withdraw=withdraw | O2 from=from the=DEFINITE sale=sale , | S they=they | V would=CONDITIONAL | M@adverb-before-verb irrevocably=irrevocably | Vb forfeit=forfeit | O their=their deposit=deposit .
      also:
        - L2 S2 V2 V2b O2 , S V Vb O M
        - S V (M Vb-O) L2 S2 V2 V2b O2
        - were the buyers to withdraw from the sale, they would irrevocably forfeit their deposit.
        - the buyers would irrevocably forfeit their deposit if they were to withdraw from the sale.
        - the buyers would irrevocably forfeit their deposit were they to withdraw from the sale.
        - were the buyers to withdraw from the sale, they would forfeit their deposit irrevocably.
        - the buyers would forfeit their deposit irrevocably if they were to withdraw from the sale.
        - if they were to withdraw from the sale, the buyers would irrevocably forfeit their deposit.
        - were they to withdraw from the sale, the buyers would irrevocably forfeit their deposit.
      not: were to withdraw > were withdraw / would to withdraw @remote-condition-with(were_to) / were to withdrawing @plain-verb-with(to)
    story.1:
      say: L2 before=before | V2 leaving=leave-behind+GERUND | O2 his=his cat=cat | P2 with=with Mia=mia , | S Mr._Silva=mr-silva | V handed=hand-verb+PAST | R her=she | O a=INDEFINITE detailed=detailed contract=contract .
    story.2:
      say: S the=DEFINITE cat=cat | V is=be | C entitled=entitled@formal-right-with(entitled_to) | O to=to the=DEFINITE sofa=sofa , | L2 and=and | S2 you=you | V2 are=be | C2 obliged=obliged@formal-duty-with(obliged_to) | V2b to=INFINITIVE serve=serve | O2 breakfast=breakfast | T2 at=at five=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition should=AUXILIARY>if@remote-condition-with(should) | S2@subject-after-verb you=you | V2b fail=fail-to | V2c to=INFINITIVE wake_up=wake-up , | S the=DEFINITE cat=cat | V will=FUTURE express=express | O its=its grievance=grievance | M without=without delay=delay .
    story.4:
      say: S Mia=mia | V obeyed=obey+PAST | M diligently=diligently , | L2 and=and | T2 for=for a=INDEFINITE whole=whole week=week | S2 she=she | V2 was=be+PAST | T2b@frequency-after-verb never=never | C2 late=late .
      clauses: 2=main
    story.5:
      say: L2 when=when-link | S2 Mr._Silva=mr-silva | V2 returned=return+PAST , | S her=her astonished=astonished clients=client | V begged=beg+PAST | O him=he | Vb to=INFINITIVE prolong=prolong | Ob the=DEFINITE contract=contract .
  questions:
    - What did the contract require Mia to do? | Serve breakfast at five. | Water the garden. | Call every evening.
    - Why did the clients want the contract to continue? | Mia was finally punctual. | Mia had lowered her prices. | They liked playing with the cat.

research:
  title: Research
  patterns:
    to-what-extent:
      name: Saying how far something is true
      shape:
        - the extent to which S V
        - to what extent …
        - only to the extent that S V
      notes: extent-with(the_extent_to_which) indirect-question-order
    denying-an-inference:
      name: Rejecting a hasty conclusion
      shape:
        - … does not mean that S V
        - it does not follow that S V
        - one cannot conclude that S V
      notes: deny-inference-with(does_not_mean) deny-inference-with(it_does_not_follow)
  sentences:
    to-what-extent.1:
      say: S the=DEFINITE study=study-noun | V examines=examine | O the=DEFINITE extent=extent@extent-with(the_extent_to_which) | M2@relative-word-first to=to which=RELATIVE | S2 lack=lack-noun of=of sleep=sleep-noun | V2 affects=affect | O2 cognitive=cognitive ability=ability .
      clauses: 2=in-O
      not: extent to which > extent which / extent to that / extent of which @fixed-expression(the_extent_to_which)
    to-what-extent.2:
      say: S we=we | V do=AUXILIARY not=not | T@frequency-before-verb yet=yet | Vb know=know | M2@opener-first(to_what_extent) to=to what=which extent=extent@extent-with(to_what_extent) | S2 noise=noise | V2 hinders=hinder | O2 communication=communication between=between whales=whale .
      clauses: 2=O
      also:
        - S V Vb T M2 S2 V2 O2
        - S V Vb M2 S2 V2 O2 T
        - M2 S2 V2 O2 , S V T Vb
        - we do not yet know to what extent noise does hinder communication between whales.
      not: extent noise hinders > extent does noise hinder / extent hinders noise @indirect-question-order / extent that noise hinders @word-not-needed(that)
    to-what-extent.3:
      say: S a=INDEFINITE hypothesis=hypothesis | V is=be | C useful=useful | X@particle-before-focus(only) only=only | M to=to the=DEFINITE extent=extent@extent-with(to_the_extent_that) | L2 [ that=that-clause ] | S2 it=it | V2 can=can be=PASSIVE tested=test-verb+PARTICIPLE .
      clauses: 2=in-M
      also:
        - S V X C M L2 S2 V2
        - X M L2 S2 V2 V S C
      not: to the extent that > to the extent what / to extent that / at the extent that @fixed-expression(to_the_extent_that)
    to-what-extent.4:
      say: S I=i | V had=PAST_PERFECT underestimated=underestimate+PARTICIPLE | O the=DEFINITE degree=degree@extent-with(the_degree_to_which) | M2@relative-word-first to=to which=RELATIVE | S2 my=my [ own=own ] preconceptions=preconception | V2 could=can+PAST skew=skew | O2 [ the=DEFINITE ] results=result .
      clauses: 2=in-O
      also: I underestimated the degree to which my own preconceptions could skew the results.
      not: degree to which > degree which / degree to that / degree of which @fixed-expression(the_degree_to_which)
    to-what-extent.5:
      say: M to=to what=which extent=extent@extent-with(to_what_extent) | V does=AUXILIARY | S the=DEFINITE accuracy=accuracy of=of your=your forecasts=forecast | Vb depend=depend | O on=on local=local meteorological=meteorological data=data ?
    denying-an-inference.1:
      say: S [ a=INDEFINITE ] correlation=correlation between=between two=two things=thing | V does=AUXILIARY not=not mean=mean@deny-inference-with(does_not_mean) | L2 [ that=that-clause ] | S2 one=one | V2 causes=cause | O2 the=DEFINITE other=other .
      clauses: 2=O
      not: does not mean > does not means @plain-verb-with(does) / not means / is not mean @helper-carries-tense(does)
    denying-an-inference.2:
      say: L2 just=only because=because | S2 an=INDEFINITE eminent=eminent professor=professor | V2 supports=support | O2 a=INDEFINITE theory=theory | V does=AUXILIARY not=not mean=mean@deny-inference-with(does_not_mean) | L3 that=that-clause | S3 it=it | V3 is=be | C3 correct=correct .
      clauses: 2=S 3=O
      also:
        - that an eminent professor supports a theory does not mean it is correct.
        - a theory is not correct just because an eminent professor supports it.
        - just because an eminent professor supports a theory does not mean it is correct.
        - just because an eminent professor supports it does not mean a theory is correct.
        - just because an eminent professor supports it does not mean that a theory is correct.
      not: does not mean > does not means / does not meaning @plain-verb-with(does) / is not mean @helper-carries-tense(does)
    denying-an-inference.3:
      say: S the=DEFINITE change=change-noun | V is=be | C almost=almost imperceptible=imperceptible , | L2 but=but | S2@placeholder-subject(it) it=PLACEHOLDER | V2 does=AUXILIARY not=not follow=follow-logically@deny-inference-with(it_does_not_follow) | L3 [ that=that-clause ] | S3 we=we | V3 can=can ignore=ignore | O3 it=it .
      clauses: 2=main 3=S2
      not: it does not follow > does not follow @word-needed(it) / it does not follows @plain-verb-with(does) / it is not follow @helper-carries-tense(does)
    denying-an-inference.4:
      say: V2@infinitive-first finding=find+GERUND | O2 these=this artifacts=artifact | P2 here=here | V does=AUXILIARY not=not prove=prove@deny-inference-with(does_not_prove) | L3 [ that=that-clause ] | S3 they=they | V3 were=PASSIVE+PAST made=make+PARTICIPLE | P3 here=here .
      clauses: 2=S 3=O
      not: does not prove > do not prove @verb-agrees / does not proves @plain-verb-with(does) / does not proof @word-for-this-sense(prove,proof)
    denying-an-inference.5:
      say: S one=one-general | V cannot=can+not conclude=conclude@deny-inference-with(cannot_conclude) | M from=from such=such meager=meager evidence=evidence | L2 [ that=that-clause ] | S2 this=this food_additive=food-additive | V2 is=be | C2 harmless=harmless .
      clauses: 2=O
      also:
        - M , S V L2 S2 V2 C2
        - S V L2 S2 V2 C2 M
        - one cannot, from such meager evidence, conclude that this food additive is harmless.
    story.1:
      say: S Nina=nina | V was=PROGRESSIVE+PAST measuring=measure | O the=DEFINITE extent=extent@extent-with(the_extent_to_which) | M2@relative-word-first to=to which=RELATIVE | S2 color=color | V2 influences=influence-verb | O2 the=DEFINITE behavior=behavior of=of bees=bee .
      clauses: 2=in-O
    story.2:
      say: S her=her results=result | V seemed=seem+PAST | C unequivocal=unequivocal , | L2 since=because | S2 nearly=almost every=every bee=bee | V2 flew=fly+PAST | P2 to=to the=DEFINITE blue=blue flowers=flower by=next-to Sara's=sara+POSSESSIVE fence=fence .
    story.3:
      say: S the=DEFINITE fact=fact | L2 that=that-clause | S2 they=they | V2 gather=gather | P2 there=there | V does=AUXILIARY not=not prove=prove@deny-inference-with(does_not_prove) | L3 that=that-clause | S3 they=they | V3 prefer=prefer | O3 blue=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: S it=PLACEHOLDER | V turned_out=turn-out+PAST | L2 that=that-clause | S2 Sara's=sara+POSSESSIVE little=small daughter=daughter | V2 had=PAST_PERFECT been=PROGRESSIVE | M2@adverb-before-verb surreptitiously=surreptitiously | V2b serving=serve | R2 the=DEFINITE bees=bee | O2 sugar=sugar water=water .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V revised=revise+PAST | O her=her methodology=methodology | L2 and=and | V2 thanked=thank+PAST | O2 her=her youngest=young+SUPERLATIVE colleague=colleague | P2 in=in the=DEFINITE published=publish+PARTICIPLE article=article .
      clauses: 2=main
  questions:
    - Why did the bees gather by the fence? | A child gave them sugar water. | They preferred blue flowers. | There was no wind there.
    - Whom did Nina thank in her article? | Sara's daughter. | Her professor. | Mr. Silva.

diplomacy:
  title: Diplomacy
  patterns:
    softened-disagreement:
      name: Disagreeing gently
      shape:
        - I wonder whether S might V
        - S may well V … , but …
      notes: soften-with(I_wonder_whether) soften-with(might) soften-with(perhaps)
    tactful-refusal:
      name: Refusing with tact
      shape:
        - much as S V … , I am afraid S V
        - we regret that S V
        - S would gladly Vb … , but …
      notes: tactful-refusal-with(I_am_afraid) although-with(much_as) tactful-refusal-with(not_in_a_position_to)
  sentences:
    softened-disagreement.1:
      say: X@comment-first with_all_due_respect=with-all-due-respect , | S I=i | V wonder=wonder@soften-with(I_wonder_whether) | L2 whether=whether | S2 this=this tactic=tactic | V2 might=may be=be | C2 somewhat=somewhat counterproductive=counterproductive .
      clauses: 2=O
      also:
        - S V , X , L2 S2 V2 C2
        - S V L2 S2 V2 C2 , X
      not: this tactic might be > might this tactic be @indirect-question-order / this tactic might to be / this tactic might being @plain-verb-with(might)
    softened-disagreement.2:
      say: S I=i | V understand=understand | O your=your frustration=frustration , | L2 but=but | S2 I=i | V2 am=be not=not | C2 sure=certain@soften-with(I_am_not_sure) | L3 [ that=that-clause ] | S3 he=he | V3 acted=act+PAST | M3 out_of=because-of malice=malice .
      clauses: 2=main 3=O2
      also: I do understand your frustration, but I am not sure that he acted out of malice.
      not: am not sure > do not sure / not sure @word-needed(am) / am not surely @word-for-this-sense(sure,surely)
    softened-disagreement.3:
      say: S you=you | V may=may well=quite-possibly@soften-with(may_well) be=be | C right=right-person , | L2 but=but | V2@verb-first-in-question wouldn't=CONDITIONAL+not | S2 a=INDEFINITE more=more conciliatory=conciliatory tone=tone | V2b help=help | O2 [ us=we ] | M2 more=more ?
      clauses: 2=main
      also: you may be right, but wouldn't a more conciliatory tone help us more?
      not: may well be > may good be @fixed-expression(may_well) / may well to be / may well are @plain-verb-with(may)
    softened-disagreement.4:
      say: S we=we | V see=see | O the=DEFINITE matter=matter | M slightly=slightly@soften-with(slightly) differently=differently , | L2 as=because | S2 profitability=profitability | V2 is=be not=not | C2 our=our only=sole concern=concern .
      also: L2 S2 V2 C2 , S V O M
      not: slightly differently > slight differently @word-for-this-sense(slightly,slight) / differently slightly @word-before-word(slightly,differently) / slightly difference @word-for-this-sense(differently,difference)
    softened-disagreement.5:
      say: X@comment-first perhaps=perhaps@soften-with(perhaps) | S I=i | V am=be | C mistaken=mistaken , | L2 but=but | S2 these=this figures=figure-number | V2 do=AUXILIARY not=not seem=seem | V2b to=INFINITIVE substantiate=substantiate | O2 your=your claim=claim-noun .
      clauses: 2=main
      also:
        - S V (X C) , L2 S2 V2 V2b O2
        - perhaps I am mistaken, but these figures seem not to substantiate your claim.
    tactful-refusal.1:
      say: L2 much_as=although | S2 I=i | V2 appreciate=appreciate | O2 your=your generous=generous proposition=proposition , | S I=i | V am=be | C afraid=afraid>regret@tactful-refusal-with(I_am_afraid) | S3 I=i | V3 must=must decline=decline .
      clauses: 3=O
      also:
        - S V C S3 V3 , L2 S2 V2 O2
        - L2 S2 V2 O2 , S3 V3 , S V C
        - much as I appreciate your generous proposition, I fear I must decline.
        - I fear I must decline, much as I appreciate your generous proposition.
        - much as I appreciate your generous proposition, I must decline.
      not: am afraid > afraid / have afraid / am fear @fixed-expression(I_am_afraid)
    tactful-refusal.2:
      say: S we=we | V regret=regret | L2 [ that=that-clause ] | S2 we=we | V2 are=be not=not | C2 in_a_position=able@tactful-refusal-with(not_in_a_position_to) | V2b to=INFINITIVE subsidize=subsidize | O2 your=your festival=festival | T2 this=this year=year .
      clauses: 2=O
      also:
        - S V L2 (T2 S2 V2 C2 / S2 V2 C2 T2) V2b O2
        - T2 , S V L2 S2 V2 C2 V2b O2
      not: to subsidize > subsidize / for subsidize / of subsidizing @verb-linker(to)
    tactful-refusal.3:
      say: S I=i | V am=be | C touched=touched | M by=by your=your trust=trust-noun , | L2 but=but | S2 I=i | V2 would=CONDITIONAL rather=prefer@tactful-refusal-with(would_rather_not) not=not | V2b act=act | C2 as=as [ an=INDEFINITE ] intermediary=intermediary .
      clauses: 2=main
      not: rather not act > rather not to act / rather not acting @plain-verb-with(would_rather) / rather don't act @negation-with(not)
    tactful-refusal.4:
      say: S I=i | V would=CONDITIONAL | M@adverb-before-verb gladly=gladly | Vb edit=edit | O the=DEFINITE anthology=anthology , | L2 but=but | X2@comment-first unfortunately=unfortunately@tactful-refusal-with(unfortunately) | S2 my=my schedule=schedule | V2 is=be | C2 full=full .
      clauses: 2=main
      also: S (V M Vb O / V Vb O M / M V Vb O) , L2 (X2 S2 V2 C2 / S2 X2 V2 C2 / S2 V2 X2 C2 / S2 V2 C2 , X2)
      not: gladly edit > gladly to edit / gladly editing @plain-verb-with(would) / glad edit @word-for-this-sense(gladly,glad)
    tactful-refusal.5:
      say: L2 although=although | S2 we=we | V2 are=be not=not | C2 averse=averse | O2 to=to future=future-adj collaboration=collaboration , | S we=we | X@adverb-before-verb unfortunately=unfortunately@tactful-refusal-with(unfortunately) | V cannot=can+not accept=accept | O these=this terms=terms .
      also:
        - L2 S2 V2 C2 O2 , (X S-V-O)
        - (X S) V O , L2 S2 V2 C2 O2
        - although we are not averse to future collaboration, we cannot, unfortunately, accept these terms.
        - S V O , X , L2 S2 V2 C2 O2
        - we cannot, unfortunately, accept these terms, although we are not averse to future collaboration.
    story.1:
      say: S Omar=omar , | S2 who=RELATIVE | V2 considered=consider-regard+PAST | O2 himself=self | C2 a=INDEFINITE guitar=guitar virtuoso=virtuoso , | V offered=offer+PAST | Vb to=INFINITIVE play=play-music | P in=in Tom's=tom+POSSESSIVE restaurant=restaurant | T every=every night=evening .
      clauses: 2=in-S
    story.2:
      say: L2 much_as=although@although-with(much_as) | S2 I=i | V2 value=value-verb | O2 your=your offer=offer-noun , | S I=i | V could=can+CONDITIONAL not=not deprive=deprive | O your=your family=family | Ob of=of your=your company=companionship .
    story.3:
      say: S that=that | V is=be | C thoughtful=thoughtful of=of you=you , | L2 but=but | X2@comment-first perhaps=perhaps@soften-with(perhaps) | S2 you=you | M2@adverb-before-verb slightly=slightly | V2 overestimate=overestimate | O2 our=our sacrifice=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T@adverb-before-verb finally=finally | V confessed=confess+PAST | L2 that=that-clause | S2 Omar's=omar+POSSESSIVE melancholy=melancholy songs=song | V2 had=PAST_PERFECT | T2@frequency-before-verb once=once | V2b made=CAUSATIVE+PARTICIPLE | O2 two=two customers=customer | V2c cry=cry .
      clauses: 2=O
    story.5:
      say: T now=now | S Omar=omar | V plays=play-music | Tb only=only at=at closing_time=closing-time , | L2 and=and | S2 the=DEFINITE guests=guest | V2 disperse=disperse | T2 within=within minutes=minute .
      clauses: 2=main
  questions:
    - Why did Tom refuse at first? | Omar's songs had made customers cry. | Omar wanted too much money. | The restaurant was too small.
    - When does Omar play now? | At closing time. | At lunch. | Only on birthdays.

literature:
  title: Literature
  patterns:
    setting-a-scene:
      name: Setting a scene
      shape:
        - P V S
        - P , S V
        - S was V+ing , and S V
      notes: place-first verb-before-new-subject progressive-with(was)
    foreshadowing:
      name: Hinting at what is to come
      shape:
        - little did S know that …
        - T , S would V
        - S was to Vb
      notes: foreshadow-with(would) foreshadow-with(was_to) verb-before-subject-after(little)
      forms: she did not know → little did she know
  sentences:
    setting-a-scene.1:
      say: S the=DEFINITE lake=lake | V shimmered=shimmer+PAST | P in=in [ the=DEFINITE ] moonlight=moonlight , | L2 and=and | S2 a=INDEFINITE distant=distant bell=bell | V2 echoed=echo-verb+PAST | P2 through=through the=DEFINITE valley=valley .
      clauses: 2=main
      also:
        - (P S-V) , L2 (S2 V2 P2 / P2 S2 V2 / P2 V2 S2)
        - S2 V2 P2 , L2 S V P
        - P V S , L2 (S2 V2 P2 / P2 V2 S2)
    setting-a-scene.2:
      say: P@place-first at=at the=DEFINITE end=end of=of the=DEFINITE orchard=orchard | V@verb-before-new-subject stood=stand+PAST | S@new-subject-last an=INDEFINITE austere=austere house=house with=with a=INDEFINITE rickety=rickety wooden=wooden staircase=staircase .
      also:
        - S V P
        - P , S V
        - at the end of the orchard was an austere house with a rickety wooden staircase.
      not: stood > stood it @word-not-needed(it) / was stand / standing @form-needed(PAST)
    setting-a-scene.3:
      say: P@place-first outside=outside-adv | S a=INDEFINITE gale=gale | V was=PROGRESSIVE+PAST@progressive-with(was_blowing) blowing=blow , | L2 while=while | P2@place-first inside=inside-adv | S2 [ the=DEFINITE ] travelers=traveler | V2 huddled=huddle+PAST | P2b around=around a=INDEFINITE flickering=flicker+PARTICIPLE candle=candle .
      also:
        - (P S-V) , L2 (P2 S2 V2 P2b / S2 P2 V2 P2b / S2 V2 P2 P2b / S2 V2 P2b P2)
        - L2 (P2 S2-V2) P2b , (P S-V)
        - while a gale was blowing outside, inside the travelers huddled around a flickering candle.
        - while outside a gale was blowing, inside the travelers huddled around a flickering candle.
      not: was blowing > was blow / blowing @progressive-with(was_blowing) / were blowing @verb-agrees
    setting-a-scene.4:
      say: P@place-first high=high above=over the=DEFINITE sleeping=sleep+PARTICIPLE town=town , | S a=INDEFINITE solitary=solitary owl=owl | V perched=perch+PAST | Pb on=on an=INDEFINITE ornate=ornate iron=iron balcony=balcony .
      also:
        - S V (P Pb)
        - P , Pb (S V)
        - Pb P (S V)
        - Pb , S V P
        - P V S Pb
      not: high above > highly above @word-for-this-sense(high,highly) / above high @word-before-word(high,above) / high above of @word-not-needed(of)
    setting-a-scene.5:
      say: S the=DEFINITE tide=tide | V was=PROGRESSIVE+PAST@progressive-with(was_ebbing) ebbing=ebb , | L2 and=and | S2 the=DEFINITE empty=empty harbor=harbor | V2 smelled=smell+PAST | C2 of=of salt=salt .
      clauses: 2=main
      also: S2 V2 C2 , L2 S V
      not: was ebbing > was ebb / did ebbing @progressive-with(was_ebbing) / were ebbing @verb-agrees
    foreshadowing.1:
      say: X@emphasis-first little=not@foreshadow-with(little_did_she_know) | V@verb-before-subject-after(little) did=AUXILIARY+PAST | S@subject-after-verb she=she | Vb know=know | L2 [ that=that-clause ] | S2 this=this trifle=trifle | V2 would=FUTURE+PAST@foreshadow-with(would) change=change | O2 the=DEFINITE course=course-direction of=of her=her life=life .
      clauses: 2=O
      not: did she know > she did know / did know she @verb-before-subject-after(little) / did she knows @plain-verb-with(did)
    foreshadowing.2:
      say: T years=year later=later , | S he=he | V would=FUTURE+PAST@foreshadow-with(would) remember=remember | O her=her inscrutable=inscrutable smile=smile-noun | L2 and=and | T2@adverb-before-verb finally=finally | V2 understand=understand | O2 its=its meaning=meaning .
      clauses: 2=main
      also:
        - (T S-V-O) L2 (T2 V2-O2)
        - he would, years later, remember her inscrutable smile and finally understand its meaning.
      not: would remember > would remembers / would to remember / would remembering @plain-verb-with(would)
    foreshadowing.3:
      say: S none=nobody of=of us=we | V suspected=suspect+PAST | T then=at-that-time@foreshadow-with(none_of_us_suspected_then) | L2 [ that=that-clause ] | S2 the=DEFINITE gentle=gentle rain=rain | V2 heralded=herald+PAST | O2 the=DEFINITE flood=flood of=of the=DEFINITE century=century .
      clauses: 2=O
      also:
        - (T S) V L2 S2 V2 O2
        - none of us suspected that the gentle rain heralded the flood of the century.
    foreshadowing.4:
      say: S it=it | V was=AUXILIARY+PAST@foreshadow-with(was_to) | Vb to=INFINITIVE be=be | C their=their last=last summer=summer together=together | T before=before the=DEFINITE rift=rift between=between their=their families=family .
      also:
        - T , S V Vb C
        - it was their last summer together before the rift between their families.
      not: was to be > was be @word-needed(to) / was to being / was to been @plain-verb-with(to)
    foreshadowing.5:
      say: S time=time | V would=FUTURE+PAST@foreshadow-with(would) | T@adverb-before-verb [ eventually=eventually ] | Vb vindicate=vindicate | O me=i , | L2 but=but | T2 that=that evening=evening | S2 my=my warning=warning | V2 was=PASSIVE+PAST met=meet+PARTICIPLE>receive | M2 with=with derision=derision .
      clauses: 2=main
      also:
        - (S V T Vb O / T S V Vb O / S V Vb O T / S T V Vb O) , L2 (T2 S2 V2 M2 / S2 V2 M2 T2 / S2 T2 V2 M2)
        - time would eventually vindicate me, but that evening my warning met with derision.
      not: eventually vindicate > eventually vindicates / eventually to vindicate / eventually vindicating @plain-verb-with(would)
    story.1:
      say: S fog=fog | V lay=lie+PAST | P over=over the=DEFINITE river=river , | L2 and=and | S2 a=INDEFINITE forlorn=forlorn figure=figure-person | V2 sat=sit+PAST | V2b waiting=wait+PARTICIPLE | O2 for=for the=DEFINITE last=last bus=bus .
      clauses: 2=main
    story.2:
      say: S it=it | V was=be+PAST | C Leo=leo , | V2@infinitive-first brooding=brood+PARTICIPLE | O2 over=about the=DEFINITE novel=novel | O3 that=RELATIVE | S3 nine=nine publishers=publisher | V3 had=PAST_PERFECT | T3@frequency-before-verb already=already | V3b rejected=reject+PARTICIPLE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S he=he | V left=leave-behind+PAST | O the=DEFINITE manuscript=manuscript | P on=on the=DEFINITE bench=bench , | V2@infinitive-first little=not@foreshadow-with(little_knowing) knowing=know+PARTICIPLE | L3 that=that-clause | S3 it=it | V3 would=FUTURE+PAST@foreshadow-with(would) return=return | T3 within=within a=INDEFINITE week=week .
      clauses: 3=O2
    story.4:
      say: S the=DEFINITE bus=bus driver=driver | V found=find+PAST | O it=it , | V2@verb-first-no-subject read=read+PAST | O2 it=it | T2 overnight=overnight | L3 and=and | V3 passed=hand-verb+PAST | O3 it=it | R3 to=to his=his daughter=daughter , | R3b@aside-after-phrase an=INDEFINITE editor=editor .
      clauses: 2=main 3=main
    story.5:
      say: S it=it | V came_back=return+PAST | M with=with a=INDEFINITE contract=contract and=and a=INDEFINITE note=note from=from the=DEFINITE driver=driver , | V2@infinitive-first demanding=demand+PARTICIPLE | O2 a=INDEFINITE sequel=sequel .
      clauses: 2=in-M
  questions:
    - Where did Leo leave his manuscript? | On a bench. | On the bus. | In the library.
    - Who was the editor? | The driver's daughter. | The driver's wife. | A friend of Mia's.

layers:
  title: Layers
  patterns:
    nested-clauses:
      name: Putting one thought inside another
      shape:
        - S V that S who V … V …
        - S V that S that S V … V …
      notes: nested-clauses relative-after-noun
    the-aside:
      name: Slipping in a side remark
      shape:
        - S , it must be said , V …
        - S , who V … , V …
        - S , as S V , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S I=i | V suspect=suspect | L2 that=that-clause | S2 the=DEFINITE man=man | S3 who=RELATIVE@nested-clauses | V3 sold=sell+PAST | R3 us=we | O3 this=this antique=antique clock=clock | V2 fabricated=fabricate+PAST | O2 the=DEFINITE whole=whole story=story of=of its=its origin=origin .
      clauses: 2=O 3=in-S2
      also:
        - I suspect the man that sold us this antique clock fabricated the whole story of its origin.
        - I suspect the man who sold us this antique clock fabricated the whole story of its origin.
        - the man who sold us this antique clock, I suspect, fabricated the whole story of its origin.
        - the man who sold us this antique clock fabricated the whole story of its origin, I suspect.
        - I suspect that the man who sold us this antique clock fabricated its whole origin story.
        - I suspect the man who sold us this antique clock fabricated its whole origin story.
        - I suspect that the man who sold us this antique clock fabricated the whole origin story.
        - I suspect the man who sold us this antique clock fabricated the whole origin story.
      not: who sold us > who he sold us @word-not-needed(he) / what sold us / whose sold us @relative-with(who)
    nested-clauses.2:
      say: S the=DEFINITE curator=curator | V admitted=admit+PAST | L2 [ that=that-clause ] | S2 the=DEFINITE vase=vase | O3 [ that=RELATIVE@nested-clauses ] | S3 the=DEFINITE museum=museum | V3 had=PAST_PERFECT bought=buy+PARTICIPLE | V2 was=be+PAST | C2 a=INDEFINITE copy=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - the curator admitted that the vase that the museum bought was a copy.
        - the vase that the museum had bought was a copy, the curator admitted.
      not: the museum had bought was > the museum had bought it was @word-not-needed(it) / had the museum bought was / the museum was had bought @nested-clauses
    nested-clauses.3:
      say: V do=AUXILIARY | S you=you | Vb know=know | L2 whether=whether | S2 the=DEFINITE drivers=driver | S3 whose=RELATIVE+POSSESSIVE@nested-clauses trucks=truck | V3 collided=collide+PAST | T3 yesterday=yesterday | V2 are=be | T2@frequency-after-verb still=still | P2 in=in the=DEFINITE hospital=hospital ?
      clauses: 2=O 3=in-S2
      also:
        - V S Vb L2 S2 S3 V3 T3 V2 P2 T2
        - do you know whether the drivers whose trucks collided yesterday are still in hospital?
        - V S Vb L2 S2 S3 V3 T3 T2 V2 P2
      not: whose trucks > who trucks / which trucks / who their trucks @whose-with(whose)
    nested-clauses.4:
      say: S I=i | V am=be | C glad=glad | L2 [ that=that-clause ] | S2 the=DEFINITE chapter=chapter | O3 [ that=RELATIVE@nested-clauses ] | S3 my=my editor=editor | V3 considered=consider-regard+PAST | C3 superfluous=superfluous | V2 became=become+PAST | C2 the=DEFINITE readers'=reader+PLURAL+POSSESSIVE favorite=favorite .
      clauses: 2=O 3=in-S2
      not: my editor considered superfluous > my editor considered it superfluous @word-not-needed(it) / my editor superfluous considered @complement-after-verb / my editor she considered superfluous @word-not-needed(she)
    nested-clauses.5:
      say: S doctors=doctor | V warn=warn | L2 that=that-clause | S2 people=people | S3 who=RELATIVE@nested-clauses | V3 sleep=sleep | M3 too=too little=little-amount | V2 are=be | C2 more=more prone=prone | O2 to=to infections=infection .
      clauses: 2=O 3=in-S2
      also:
        - doctors warn people that sleep too little are more prone to infections.
        - people who sleep too little are more prone to infections, doctors warn.
        - people who sleep too little, doctors warn, are more prone to infections.
        - doctors warn people who sleep too little are more prone to infections.
      not: who sleep > who they sleep @word-not-needed(they) / what sleep @relative-with(who) / who sleeps @verb-agrees
    the-aside.1:
      say: S the=DEFINITE decision=decision , | S2 it=PLACEHOLDER@extra-information | V2 must=must be=PASSIVE said=say+PARTICIPLE , | V was=PASSIVE+PAST made=make+PARTICIPLE | M too=too quickly=quickly and=and without=without [ any=any ] consultation=consultation .
      also:
        - S2 V2 , S V M
        - S V M , S2 V2
        - S V , S2 V2 , M
        - the decision was, it must be said, made too quickly and without any consultation.
        - the decision, it must be said, was made without any consultation and too quickly.
      not: it must be said > it must say / it must be saying / it must to be said @fixed-expression(it_must_be_said)
    the-aside.2:
      say: S my=my older_brother=older-brother , | S2 who=RELATIVE@extra-information | X2@adverb-before-verb incidentally=incidentally | V2 abhors=abhor | O2 long=long speeches=speech , | V spoke=speak+PAST | T for=for almost=almost two=two hours=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 , X2 , V T
        - T , S , S2 X2 V2 O2 , V
        - incidentally, my older brother, who abhors long speeches, spoke for almost two hours.
      not: who incidentally > which incidentally / what incidentally @relative-with(who) / who he incidentally @word-not-needed(he)
    the-aside.3:
      say: S the=DEFINITE mountain=mountain road=road , | L2 as=as@extra-information | S2 you=you | X2@adverb-before-verb probably=probably | V2 remember=remember , | V is=be | C notoriously=notoriously treacherous=treacherous | T in=in winter=winter .
      also:
        - L2 S2 X2 V2 , (T S-V-C)
        - (T S-V-C) , L2 S2 X2 V2
        - S V , L2 S2 X2 V2 , C T
        - T S , L2 S2 X2 V2 , V C
        - T , L2 S2 X2 V2 , S V C
        - L2 S2 X2 V2 , S T V C
      not: as you probably > how you probably @word-for-this-sense(as,how) / what you probably @word-for-this-sense(as,what) / as that you probably @word-not-needed(that)
    the-aside.4:
      say: S her=her resemblance=resemblance to=to her=her mother=mother , | L2 and=and@extra-information | S2 I=i | V2 am=be+PROGRESSIVE not=not exaggerating=exaggerate , | V is=be | C positively=really uncanny=uncanny .
      clauses: 2=main
      also:
        - S V C , L2 S2 V2
        - S V , L2 S2 V2 , C
        - I am not exaggerating; her resemblance to her mother is positively uncanny.
        - her resemblance to her mother, I am not exaggerating, is positively uncanny.
        - her resemblance to her mother is, I am not exaggerating, positively uncanny.
        - her resemblance to her mother is positively uncanny; I am not exaggerating.
      not: am not exaggerating > am not exaggerate / not exaggerating / am not exaggerated @progressive-with(am_exaggerating)
    the-aside.5:
      say: S our=our method=method , | L2 if=if@extra-information | S2 one=one-general | V2 can=can call=call-name | O2 it=it | C2 a=INDEFINITE method=method , | V was=be+PAST | C rather=rather haphazard=haphazard | T at_first=at-first .
      also:
        - T , S , L2 S2 V2 O2 C2 , V C
        - S , L2 S2 V2 O2 C2 , V T C
        - (T S-V-C) , L2 S2 V2 O2 C2
        - L2 S2 V2 O2 C2 , (T S-V-C)
      not: can call it > can to call it / can calls it @plain-verb-with(can) / can say it @word-for-this-sense(call,say)
    story.1:
      say: S Leo=leo | V feared=fear-verb+PAST | L2 that=that-clause | S2 the=DEFINITE friends=friend | S3 who=RELATIVE@nested-clauses | V3 had=PAST_PERFECT inspired=inspire+PARTICIPLE | O3 his=his characters=character-story | V2 would=FUTURE+PAST resent=resent | O2 their=their portraits=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S the=DEFINITE novel=novel , | S2 it=PLACEHOLDER@extra-information | V2 must=must be=PASSIVE admitted=admit+PARTICIPLE , | V described=describe+PAST | O all=all their=their idiosyncrasies=idiosyncrasy | M in_detail=in-detail .
    story.3:
      say: M@manner-first to=to his=his consternation=consternation , | S Ms._Novak=ms-novak , | Sb@aside-after-phrase the=DEFINITE model=model-original for=for his=his haughty=haughty queen=queen , | V asked=ask-request+PAST | Vb to=INFINITIVE see=see | O him=he .
    story.4:
      say: S I=i | V think=think | L2 that=that-clause | S2 the=DEFINITE queen=queen , | O3 whom=RELATIVE@extra-information | S3 everyone=everyone | V3 calls=call-name | C3 difficult=difficult , | V2 is=be | C2 your=your only=sole sensible=sensible character=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T then=then , | M@aside-after-phrase without=without a=INDEFINITE word=word of=of reproach=reproach , | S she=she | V handed=hand-verb+PAST | R him=he | O a=INDEFINITE list=list of=of forty=forty spelling=spelling mistakes=mistake .
  questions:
    - What did Ms. Novak think of the queen? | She was sensible. | She was cruel. | She was boring.
    - What did she give Leo? | A list of mistakes. | A letter from her lawyer. | A book to sign.

near-misses:
  title: Near misses
  patterns:
    deciding-factor:
      name: Naming what made all the difference
      shape:
        - were it not for … , S would V
        - had it not been for … , S would have V
        - but for … , S would have V
      notes: were-it-not-with(were_it_not_for) verb-first-in-condition
      forms:
        - if it were not for → were it not for
        - if it had not been for → had it not been for
    on-the-verge:
      name: Being very close to happening
      shape:
        - S V on the verge of …
        - S V on the point of Vb+ing
      notes: on-the-verge-with(on_the_verge_of) verb-form-after(of,GERUND)
  sentences:
    deciding-factor.1:
      say: V2@verb-first-in-condition were=be+SUBJUNCTIVE@were-it-not-with(were_it_not_for) | S2@placeholder-subject(it) it=PLACEHOLDER | X2@negation-after-verb not=not | C2 for=for the=DEFINITE annual=annual subsidy=subsidy , | S the=DEFINITE theater=theater | V would=CONDITIONAL have=PERFECT closed=close+PARTICIPLE | T long_ago=long-ago .
      also:
        - S V T V2 S2 X2 C2
        - were it not for the annual subsidy, the theater would long ago have closed.
        - were it not for the annual subsidy, the theater would have long ago closed.
      not: were it not for > it were not for @verb-first-in-condition / were not it of / would it not for @fixed-expression(were_it_not_for)
    deciding-factor.2:
      say: V2@verb-first-in-condition had=PAST_PERFECT@were-it-not-with(had_it_not_been_for) | S2@placeholder-subject(it) it=PLACEHOLDER | V2b not=not been=be+PARTICIPLE | C2 for=for your=your wise=wise counsel=counsel , | S I=i | V would=CONDITIONAL have=PERFECT signed=sign+PARTICIPLE | O that=that contract=contract .
      also: S V O V2 S2 V2b C2
      not: had it not been > it had not been @verb-first-in-condition / had it not be / has it not been @fixed-expression(had_it_not_been_for)
    deciding-factor.3:
      say: V2@verb-first-in-condition were=be+SUBJUNCTIVE@were-it-not-with(were_it_not_for) | S2@placeholder-subject(it) it=PLACEHOLDER | X2@negation-after-verb not=not | C2 for=for the=DEFINITE daily=daily drudgery=drudgery of=of washing=wash+GERUND dishes=dishes , | S my=my job=job | V would=CONDITIONAL be=be | C perfect=perfect .
      also:
        - S V C V2 S2 X2 C2
        - were it not for the drudgery of washing dishes daily, my job would be perfect.
        - my job would be perfect were it not for the drudgery of washing dishes daily.
      not: were it not for > it were not for @verb-first-in-condition / were it no for / is it not for @fixed-expression(were_it_not_for)
    deciding-factor.4:
      say: M@manner-first but_for=without@were-it-not-with(but_for) the=DEFINITE remarkable=remarkable agility=agility of=of our=our goalkeeper=goalkeeper , | S we=we | V would=CONDITIONAL have=PERFECT lost=lose-game+PARTICIPLE | O the=DEFINITE final=final-match .
      also: S V O M
      not: would have lost > would had lost / would have lose / will have lost @unreal-past-with(would_have_lost)
    deciding-factor.5:
      say: L2 if=if | S2 it=PLACEHOLDER | V2 were=be+SUBJUNCTIVE@were-it-not-with(if_it_were_not_for) not=not | C2 for=for his=his timidity=timidity , | S everyone=everyone | V would=CONDITIONAL know=know | O about=about his=his aptitude=aptitude for=for music=music .
      also:
        - S V O L2 S2 V2 C2
        - were it not for his timidity, everyone would know about his aptitude for music.
        - everyone would know about his aptitude for music were it not for his timidity.
    on-the-verge.1:
      say: S the=DEFINITE company=company | V was=be+PAST | C on=on the=DEFINITE verge=verge@on-the-verge-with(on_the_verge_of) of=of collapse=collapse-noun | L2 when=when-link | S2 a=INDEFINITE philanthropist=philanthropist | V2 paid=pay+PAST | O2 its=its debts=debt .
      also:
        - L2 S2 V2 O2 , S V C
        - when the company was on the verge of collapse, a philanthropist paid its debts.
        - a philanthropist paid its debts when the company was on the verge of collapse.
      not: on the verge of > in the verge of / on the verge to / on verge of @fixed-expression(on_the_verge_of)
    on-the-verge.2:
      say: S these=this rivers=river | T@adverb-before-verb once=formerly | V teemed=teem+PAST | O with=with fish=fish | S2 that=RELATIVE | V2 are=be | T2 now=now | C2 on=on the=DEFINITE brink=verge@on-the-verge-with(on_the_brink_of) of=of extinction=extinction .
      clauses: 2=in-O
      also:
        - (S T) V O S2 (V2 T2 C2 / T2 V2 C2 / V2 C2 T2)
        - these rivers once teemed with fish now on the brink of extinction.
        - fish that once teemed in these rivers are now on the brink of extinction.
      not: on the brink of > in the brink of / on the brink to / on a brink of @fixed-expression(on_the_brink_of)
    on-the-verge.3:
      say: S I=i | V was=be+PAST | C on=on the=DEFINITE point=verge@on-the-verge-with(on_the_point_of) | Vb of=of rebuking=rebuke+GERUND | O my=my assistant=assistant | L2 when=when-link | S2 I=i | V2 noticed=notice+PAST | O2 my=my [ own=own ] mistake=mistake .
      also:
        - L2 S2 V2 O2 , S V C Vb O
        - when I was on the point of rebuking my assistant, I noticed my own mistake.
        - I noticed my own mistake when I was on the point of rebuking my assistant.
      not: of rebuking > of rebuke / of to rebuke / of rebuked @verb-form-after(of,GERUND)
    on-the-verge.4:
      say: T after=after years=year of=of conjecture=conjecture , | S scientists=scientist | V are=be | C on=on the=DEFINITE verge=verge@on-the-verge-with(on_the_verge_of) | Vb of=of unraveling=unravel+GERUND | O the=DEFINITE mystery=mystery .
      also:
        - S V C Vb O T
        - S , T , V C Vb O
        - S V , T , C Vb O
      not: of unraveling > of unravel @verb-form-after(of,GERUND) / to unravel / for unraveling @fixed-expression(on_the_verge_of)
    on-the-verge.5:
      say: S she=she | V was=be+PAST | C so=so-degree elated=elated | M by=by the=DEFINITE news=news | L2 [ that=that-clause ] | S2 she=she | V2 was=be+PAST | C2 on=on the=DEFINITE verge=verge@on-the-verge-with(on_the_verge_of) of=of tears=tear .
      also: C V S M L2 S2 V2 C2
    story.1:
      say: S Tom=tom | V was=be+PAST | C on=on the=DEFINITE verge=verge@on-the-verge-with(on_the_verge_of) | Vb of=of falling_asleep=fall-asleep+GERUND | L2 when=when-link | S2 his=his dog=dog | V2 began=begin+PAST | V2b barking=bark+GERUND | M2 hysterically=hysterically .
    story.2:
      say: C2@complement-first unable=unable | V2@verb-before-object to=INFINITIVE calm=calm-verb | O2 the=DEFINITE animal=animal , | S he=he | M@adverb-before-verb reluctantly=reluctantly | V followed=follow+PAST | O it=it | P to=to the=DEFINITE restaurant=restaurant .
    story.3:
      say: P in=in the=DEFINITE kitchen=kitchen , | S a=INDEFINITE singed=singe+PARTICIPLE towel=towel on=on the=DEFINITE hot=hot stove=stove | V was=be+PAST | C about=about-to@on-the-verge-with(about_to) | Vb to=INFINITIVE catch_fire=catch-fire .
    story.4:
      say: V2@verb-first-in-condition had=PAST_PERFECT@were-it-not-with(had_it_not_been_for) | S2@placeholder-subject(it) it=PLACEHOLDER | V2b not=not been=be+PARTICIPLE | C2 for=for his=his heroic=heroic dog=dog , | S Tom=tom | V would=CONDITIONAL have=PERFECT lost=lose+PARTICIPLE | O everything=everything .
    story.5:
      say: S the=DEFINITE hero=hero-brave , | L@linker-after-subject however=however , | V had=PAST_PERFECT ignored=ignore+PARTICIPLE | O the=DEFINITE stove=stove | L2 and=and | V2 was=PROGRESSIVE+PAST gazing=gaze | M2 wistfully=wistfully | O2 at=at the=DEFINITE refrigerator=refrigerator .
      clauses: 2=main
  questions:
    - What was about to catch fire? | A towel. | A curtain. | A menu.
    - What really interested the dog? | The refrigerator. | The smoke. | A cat outside.

economy:
  title: Economy
  patterns:
    leaving-out-repeats:
      name: Leaving out what repeats
      shape:
        - S V O , and S O
        - S V … , but S V not to
      notes: repeat-left-out stand-in-word(to)
    former-and-latter:
      name: Referring back in order
      shape:
        - … , the former C and the latter C
        - … and … V … and … , respectively
      notes: former-latter-with(the_former,the_latter) respectively-with(respectively)
  sentences:
    leaving-out-repeats.1:
      say: S some=some [ people=people ] | V find=find | O happiness=happiness | P in=in spontaneity=spontaneity , | L2 and=and | S2@subject-first others=other+PLURAL@repeat-left-out | P2@place-after-subject in=in a=INDEFINITE carefully=carefully planned=plan-verb+PARTICIPLE routine=routine .
      clauses: 2=main
      also:
        - some people find happiness in spontaneity, others in a carefully planned routine.
        - some people find happiness in a carefully planned routine, and others in spontaneity.
      not: others in > others find in / others it in / others finding in @repeat-left-out
    leaving-out-repeats.2:
      say: S my=my younger_sister=younger-sister | V has=have | O a=INDEFINITE knack=knack | Ob for=for science=science , | L2 [ and=and ] | S2@subject-first I=i@repeat-left-out | O2@object-after-subject for=for cooking=cooking .
      clauses: 2=main
      not: I for cooking > I having for cooking / I has for cooking @repeat-left-out / I to cooking @verb-takes-preposition(knack,for)
    leaving-out-repeats.3:
      say: S the=DEFINITE first=first critic=critic | V called=call-name+PAST | O the=DEFINITE novel=novel | C lyrical=lyrical , | S2@subject-first the=DEFINITE second=second@repeat-left-out | C2@complement-after-subject sentimental=sentimental , | L3 [ and=and ] | S3@subject-first the=DEFINITE third=third | C3@complement-after-subject tedious=tedious .
      clauses: 2=main 3=main
      not: second sentimental > second called sentimental / second it sentimental @repeat-left-out / second sentimentally @parallel-halves
    leaving-out-repeats.4:
      say: S we=we | V allotted=allot+PAST | O two=two hours=hour | R to=to the=DEFINITE presentation=presentation | L2 and=and@repeat-left-out | O2@object-before-receiver only=only ten=ten minutes=minute | R2@receiver-after-object to=to questions=question .
      clauses: 2=main
      also:
        - we allotted only ten minutes to questions and two hours to the presentation.
        - we allotted two hours to the presentation and ten minutes only to questions.
        - we allotted the presentation two hours and questions only ten minutes.
        - we allotted two hours to the presentation, only ten minutes to questions.
    leaving-out-repeats.5:
      say: S she=she | V could=can+PAST have=PERFECT feigned=feign+PARTICIPLE | O illness=illness | L2 to=so-that | V2 avoid=avoid | O2 the=DEFINITE meeting=meeting , | L3 but=but | S3 [ she=she ] | V3 chose=choose+PAST | V3b not=not to=INFINITIVE@stand-in-word(to) .
      clauses: 3=main
      also: L2 V2 O2 , S V O , L3 S3 V3 V3b
      not: chose not to > chose no to / chose not it / chose don't @stand-in-word(not_to)
    former-and-latter.1:
      say: S I=i | V have=have | O a=INDEFINITE cat=cat and=and a=INDEFINITE dog=dog , | S2@subject-first the=DEFINITE former=former-first@former-latter-with(the_former,the_latter) | C2@complement-after-subject lazy=lazy | L3 and=and | S3@subject-first the=DEFINITE latter=latter | C3@complement-after-subject energetic=energetic .
      clauses: 2=in-O 3=beside-2
      also:
        - S V O , S3 C3 L3 S2 C2
        - I have a dog and a cat, the former energetic and the latter lazy.
        - I have a cat and a dog, the former lazy, the latter energetic.
      not: the latter > the later / the latest / latter @former-latter-with(the_former,the_latter)
    former-and-latter.2:
      say: S the=DEFINITE main=main building=building and=and the=DEFINITE annex=annex | V have=have | O twenty=twenty and=and twelve=twelve rooms=room , | M respectively=respectively@respectively-with(respectively) .
      also:
        - S (M V) O
        - the annex and the main building have twelve and twenty rooms, respectively.
        - S V , M , O
        - the main building and annex have twenty and twelve rooms, respectively.
      not: respectively > respectfully / respective / respected @respectively-with(respectively)
    former-and-latter.3:
      say: L2 if=if | S2 I=i | V2 must=must choose=choose | O2 between=between flattery=flattery and=and candid=candid criticism=criticism , | S I=i | V prefer=prefer | O the=DEFINITE latter=latter@former-latter-with(the_former,the_latter) .
      also: O2 , L2 S2 V2 , S V O
      not: the latter > the later / the latest / a latter @former-latter-with(the_former,the_latter)
    former-and-latter.4:
      say: S their=their son=son and=and daughter=daughter | V are=be+PROGRESSIVE studying=study | O zoology=zoology and=and anthropology=anthropology , | M respectively=respectively@respectively-with(respectively) .
      also:
        - S V , M , O
        - S , M , V O
        - their son and daughter are respectively studying zoology and anthropology.
        - their daughter and son are studying anthropology and zoology, respectively.
      not: respectively > respectfully / respective / respectably @respectively-with(respectively)
    former-and-latter.5:
      say: S we=we | V considered=consider+PAST | O [ both=both ] wood=wood and=and steel=steel , | L2 but=but | S2 only=only the=DEFINITE latter=latter@former-latter-with(the_former,the_latter) | V2 was=be+PAST | C2 sufficiently=sufficiently durable=durable .
      clauses: 2=main
      not: the latter > the later / the latest / latter @former-latter-with(the_former,the_latter)
    story.1:
      say: S Tom=tom and=and Omar=omar | V entered=take-part+PAST | O the=DEFINITE soup=soup contest=contest , | S2@subject-first the=DEFINITE former=former-first@former-latter-with(the_former,the_latter) | M2@manner-after-subject confidently=confidently | L3 and=and | S3@subject-first the=DEFINITE latter=latter | M3@manner-after-subject by_mistake=by-mistake .
      clauses: 3=beside-2
    story.2:
      say: S Tom=tom | V brought=bring+PAST | O a=INDEFINITE formidable=formidable collection=collection of=of rare=rare spices=spice , | L2 and=and | S2@subject-first Omar=omar@repeat-left-out | O2@object-after-subject a=INDEFINITE single=sole onion=onion .
      clauses: 2=main
    story.3:
      say: M@manner-first to=to everyone's=everyone+POSSESSIVE amazement=amazement , | S the=DEFINITE cook=cook-noun and=and the=DEFINITE teacher=teacher | V finished=finish-rank+PAST | C second=second and=and first=first , | Mb respectively=respectively@respectively-with(respectively) .
    story.4:
      say: S Omar=omar | V was=be+PAST | C aghast=aghast | Vb to=INFINITIVE discover=discover | L2 that=that-clause | S2 he=he | V2 had=PAST_PERFECT carried=carry+PARTICIPLE | O2 Tom's=tom+POSSESSIVE spare=spare pot=pot | R2 to=to the=DEFINITE judges=judge-contest .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V was=be+PAST | C magnanimous=magnanimous | L2 about=about | V2 losing=lose-game+GERUND | R2 to=to himself=self , | L3 so=so | S3 he=he | V3 kept=keep+PAST | O3 the=DEFINITE medal=medal | L4 and=and | S4@subject-first Omar=omar@repeat-left-out | O4@object-after-subject the=DEFINITE flowers=flower .
      clauses: 3=main 4=beside-3
  questions:
    - Why did Omar win? | He served Tom's soup by mistake. | He used rare spices. | The judges loved onions.
    - What did Omar keep? | The flowers. | The medal. | The pot.

the-last-word:
  title: The last word
  patterns:
    conceding-then-returning:
      name: Granting a point, then returning to your own
      shape:
        - admittedly , S V , but S V
        - it is true that S V , yet S V
        - S may V , but S V
      notes: concede-return-with(admittedly,but) concede-return-with(it_is_true,yet)
    all-the-more:
      name: Giving a reason that makes it stronger
      shape:
        - S V all the more C because S V
        - S V O all the more because S V
      notes: all-the-more-with(all_the_more) reason-with(because)
  sentences:
    conceding-then-returning.1:
      say: X@comment-first admittedly=admittedly@concede-return-with(admittedly,but) , | S the=DEFINITE method=method | V is=be | C outmoded=outmoded , | L2 but=but | S2 it=it | T2@frequency-before-verb [ still=still ] | V2 works=work-function | M2 better=well+COMPARATIVE than=than any=any other=other .
      clauses: 2=main
      also:
        - (S V X C / S X V C / S V C , X) , L2 S2 T2 V2 M2
        - X , S V C , L2 T2 S2 V2 M2
      not: but it still works > despite it still works @concede-return-with(admittedly,but) / it but still works @linker-between-clauses / but it still work @verb-agrees
    conceding-then-returning.2:
      say: S@placeholder-subject(it) it=PLACEHOLDER | V is=be | C true=true | L2 [ that=that-clause ] | S2 many=many tasks=task | V2 can=can be=PASSIVE automated=automate+PARTICIPLE , | L3 yet=but@concede-return-with(it_is_true,yet) | S3 human=human judgment=judgment | V3 remains=remain | C3 paramount=paramount .
      clauses: 2=S 3=main
      also:
        - many tasks can be automated, it is true, yet human judgment remains paramount.
        - many tasks, it is true, can be automated, yet human judgment remains paramount.
        - true, many tasks can be automated, yet human judgment remains paramount.
      not: it is true > is true @word-needed(it) / it is truly / there is true @fixed-expression(it_is_true)
    conceding-then-returning.3:
      say: S he=he | V may=may@concede-return-with(may,but) be=be | C a=INDEFINITE recluse=recluse , | L2 but=but | S2 he=he | V2 has=PERFECT | T2@frequency-before-verb never=never | V2b refused=refuse+PARTICIPLE | V2c to=INFINITIVE help=help | O2 a=INDEFINITE neighbor=neighbor .
      clauses: 2=main
      also:
        - (S V C / C S V) , L2 (S2 V2 T2 / S2 T2 V2 / T2 V2 S2) V2b V2c O2
        - he may be a recluse, but he never refused to help a neighbor.
      not: may be > may being / may to be @plain-verb-with(may) / maybe @word-for-this-sense(may_be,maybe)
    conceding-then-returning.4:
      say: S I=i | V grant=concede@concede-return-with(I_grant,but) | L2 [ that=that-clause ] | S2 you=you | V2 were=be+PAST | C2 tired=tired , | L3 but=but | S3 that=that | V3 does=AUXILIARY not=not excuse=excuse-verb | O3 your=your disparaging=disparaging remarks=remark .
      clauses: 2=O 3=main
      also:
        - you were tired, I grant, but that does not excuse your disparaging remarks.
        - you were tired, I grant that, but that does not excuse your disparaging remarks.
    conceding-then-returning.5:
      say: X@comment-first of_course=of-course@concede-return-with(of_course,but) | S we=we | V had=have+PAST | O [ our=our ] qualms=qualm , | L2 but=but | S2 the=DEFINITE fact=fact | V2 remains=remain | L3 [ that=that-clause ] | S3 the=DEFINITE plan=plan | V3 succeeded=succeed+PAST .
      clauses: 2=main 3=in-S2
      also:
        - S V O , X , L2 S2 V2 L3 S3 V3
        - S X V O , L2 S2 V2 L3 S3 V3
        - S V , X , O , L2 S2 V2 L3 S3 V3
        - of course we had our qualms, but the fact is that the plan succeeded.
      not: the fact remains > the fact stays / the fact rests / the fact is remaining @fixed-expression(the_fact_remains)
    all-the-more.1:
      say: S her=her success=success | V is=be | C all_the_more=all-the-more@all-the-more-with(all_the_more) remarkable=remarkable | L2 because=because | S2 she=she | V2 had=have+PAST | O2 no_one=nobody | V2b to=INFINITIVE emulate=emulate .
      also: L2 S2 V2 O2 V2b , S V C
      not: all_the_more remarkable > remarkable all_the_more than @word-not-needed(than) / all_the_more remarkably @word-for-this-sense(remarkable,remarkably) / all_the_more very remarkable @word-not-needed(very)
    all-the-more.2:
      say: S the=DEFINITE silence=silence | V was=be+PAST | C all_the_more=all-the-more@all-the-more-with(all_the_more) unnerving=unnerving | L2 because=because | S2 the=DEFINITE house=house | V2 was=be+PAST | C2 full=full of=of children=child+PLURAL .
      also: L2 S2 V2 C2 , S V C
      not: unnerving because > unnerving because of @word-not-needed(of) / unnerving than / unnerving why @reason-with(because)
    all-the-more.3:
      say: S I=i | V value=value-verb | O your=your visit=visit-noun | M all_the_more=all-the-more@all-the-more-with(all_the_more) | L2 because=because | S2 you=you | V2 are=be | C2 so=so-degree busy=busy .
      also:
        - L2 S2 V2 C2 , S V O M
        - I value your visit all the more because you are so very busy.
      not: all_the_more because > all_the_more because of @word-not-needed(of) / all_the_more than @reason-with(because) / very all_the_more because @word-not-needed(very)
    all-the-more.4:
      say: S the=DEFINITE mistake=mistake | V is=be | C all_the_more=all-the-more@all-the-more-with(all_the_more) ironic=ironic | L2 because=because | S2 it=it | V2 appears=appear | P2 in=in a=INDEFINITE book=book about=about accuracy=accuracy .
      also:
        - L2 S2 V2 P2 , S V C
        - because the mistake appears in a book about accuracy, it is all the more ironic.
      not: all_the_more ironic > all_the_more ironically @word-for-this-sense(ironic,ironically) / all_the_more irony @word-for-this-sense(ironic,irony) / all_the_more most ironic @word-not-needed(most)
    all-the-more.5:
      say: S we=we | V need=need | O this=this library=library | M all_the_more=all-the-more@all-the-more-with(all_the_more) | L2 because=because | X2@placeholder-subject(there) there=PLACEHOLDER | V2@verb-before-new-subject is=be>exist | S2@existing-thing-after-verb no=none other=other | P2 in=in the=DEFINITE vicinity=vicinity .
      also:
        - L2 (P2 X2-V2-S2) , S V O M
        - S V O M L2 P2 X2 V2 S2
    story.1:
      say: T2 ten=ten years=year | L2@linker-before-verb after=after | V2 arriving=arrive+GERUND | P2 in=in town=town , | S Mia=mia | V invited=invite+PAST | O all=all her=her friends=friend | P to=to dinner=dinner .
    story.2:
      say: X@comment-first admittedly=admittedly@concede-return-with(admittedly,but) , | S I=i | V have=PERFECT | T@frequency-before-verb often=often | Vb made=CAUSATIVE+PARTICIPLE | O you=you-plural | Vc wait=wait , | L2 but=but | T2 tonight=tonight | S2 I=i | V2 was=be+PAST | C2 the=DEFINITE first=first | V2b to=INFINITIVE arrive=arrive .
      clauses: 2=main
    story.3:
      say: S your=your friendship=friendship | V is=be | C all_the_more=all-the-more@all-the-more-with(all_the_more) precious=precious | L2 because=because | S2 I=i | V2 came=come+PAST | P2 here=here | M2 as=as a=INDEFINITE stranger=stranger .
    story.4:
      say: M@manner-first by=by tacit=tacit agreement=agreement , | S nobody=nobody | V mentioned=mention+PAST | L2 that=that-clause | S2 Leo=leo | V2 had=PAST_PERFECT set=set-clock+PARTICIPLE | O2 her=her watch=watch-noun | M2 an=INDEFINITE hour=hour ahead=ahead .
      clauses: 2=O
    story.5:
      say: S you=you | V may=may@concede-return-with(may,but) not=not | T@frequency-before-verb always=always | Vb be=be | C punctual=punctual , | X@aside-after-phrase dear=dear Mia=mia , | L2 but=but | S2 you=you | V2 have=PERFECT | T2@frequency-before-verb always=always | V2b been=be+PARTICIPLE | C2 worth=worth the=DEFINITE wait=wait-noun .
      clauses: 2=main
  questions:
    - What was Mia celebrating? | Ten years in town. | Her birthday. | Her new studio.
    - Why did she arrive first? | Leo had changed the time on her watch. | She had taken a taxi. | The others had gotten lost.
