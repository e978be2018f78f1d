imagining:
  title: Imagining
  patterns:
    unreal-condition:
      name: Imagining a different situation
      shape:
        - if S V+ed , S would V
        - S would V if S V+ed
      notes: unreal-condition-with(if) past-form-for-unreal unreal-result-with(would)
      forms:
        - have → had
        - be → were
        - learn → would learn
    making-wishes:
      name: Making a wish
      shape:
        - S wish S V+ed
        - S wish S could V
      notes: wish-with(wish) past-form-for-unreal
      forms:
        - have → had
        - is → were
        - can → could
  sentences:
    unreal-condition.1:
      say: L2 if=if | S2 I=i | V2 had=have+PAST@past-form-for-unreal | O2 more=more time=time , | S I=i | V would=CONDITIONAL@unreal-result-with(would) learn=learn | O another=other language=language .
      also:
        - S V O L2 S2 V2 O2
        - had I more time, I would learn another language.
        - I would learn another language had I more time.
      not: would learn > would learned / would to learn / would learning @plain-verb-with(would)
    unreal-condition.2:
      say: O what=what | V would=CONDITIONAL@unreal-result-with(would) | S you=you | Vb do=do | L2 if=if | S2 you=you | V2 were=be+SUBJUNCTIVE@past-form-for-unreal | C2 a=INDEFINITE millionaire=millionaire ?
      also:
        - L2 S2 V2 C2 , O V S Vb
        - were you a millionaire, what would you do?
        - what would you do were you a millionaire?
      not: you were > you be / you been / you being @past-form-for-unreal
    unreal-condition.3:
      say: L2 if=if | S2 our=our salaries=salary | V2 were=be+SUBJUNCTIVE@past-form-for-unreal | C2 higher=high+COMPARATIVE , | S we=we | V would=CONDITIONAL@unreal-result-with(would) buy=buy | O a=INDEFINITE bigger=big+COMPARATIVE apartment=apartment .
      also:
        - S V O L2 S2 V2 C2
        - were our salaries higher, we would buy a bigger apartment.
        - we would buy a bigger apartment were our salaries higher.
      not: were > would be / will be / be @past-form-for-unreal
    unreal-condition.4:
      say: S cyclists=cyclist | V would=CONDITIONAL@unreal-result-with(would) feel=feel | C safer=safe+COMPARATIVE | L2 if=if | S2 this=this tunnel=tunnel | V2 had=have+PAST@past-form-for-unreal | O2 better=good+COMPARATIVE lighting=lighting .
      also: L2 S2 V2 O2 , S V C
      not: had > would have / will have / having @past-form-for-unreal
    unreal-condition.5:
      say: L2 if=if | S2 bees=bee | V2 disappeared=disappear+PAST@past-form-for-unreal , | S many=many plant=plant species=species | V would=CONDITIONAL@unreal-result-with(would) not=not survive=survive .
      also: S V L2 S2 V2
      not: would not survive > would not survived / would not to survive @plain-verb-with(would) / not would survive @word-before-word(would,not)
    making-wishes.1:
      say: S I=i | V wish=wish@wish-with(wish) | S2 I=i | V2 had=have+PAST@past-form-for-unreal | O2 more=more energy=energy | T2 in=in the=DEFINITE morning=morning .
      clauses: 2=O
      also:
        - T2 , S V S2 V2 O2
        - S V T2 S2 V2 O2
      not: had > have / will have / having @past-form-for-unreal
    making-wishes.2:
      say: S I=i | V wish=wish@wish-with(wish) | S2 my=my roommate=roommate | V2 did=AUXILIARY+PAST@past-form-for-unreal not=not snore=snore | M2 so=so-degree loudly=loudly .
      clauses: 2=O
      not: did not snore > does not snore @past-form-for-unreal / did not snored @plain-verb-with(did) / not snored @helper-carries-tense(did)
    making-wishes.3:
      say: S Sara=sara | V wishes=wish@wish-with(wish) | S2 her=her schedule=schedule at=at the=DEFINITE hospital=hospital | V2 were=be+SUBJUNCTIVE@past-form-for-unreal | C2 more=more flexible=flexible .
      clauses: 2=O
      also:
        - Sara wishes her schedule were more flexible at the hospital.
        - Sara wishes her hospital schedule were more flexible.
      not: were > is / will be / be @past-form-for-unreal
    making-wishes.4:
      say: S we=we | V wish=wish@wish-with(wish) | S2 you=you | V2 could=can+PAST@past-form-for-unreal see=see | O2 this=this rainbow=rainbow | M2 with=with us=we .
      clauses: 2=O
      not: could see > can see @past-form-for-unreal / could saw / could to see @plain-verb-with(could)
    making-wishes.5:
      say: V do=AUXILIARY | S you=you | T@frequency-before-verb [ ever=ever ] | Vb wish=wish@wish-with(wish) | S2 you=you | V2 lived=live+PAST@past-form-for-unreal | P2 in=in a=INDEFINITE quiet=quiet suburb=suburb ?
      clauses: 2=O
      not: lived > live / will live / living @past-form-for-unreal
    story.1:
      say: M tired=tired and=and gloomy=gloomy , | S Tom=tom | V is=PROGRESSIVE peeling=peel | O potatoes=potato | P in=in his=his hot=hot kitchen=kitchen .
    story.2:
      say: S I=i | V wish=wish@wish-with(wish) | S2 I=i | V2 had=have+PAST | O2 a=INDEFINITE yacht=yacht | M2 instead_of=instead-of a=INDEFINITE restaurant=restaurant .
      clauses: 2=O
    story.3:
      say: L2 if=if | S2 you=you | V2 had=have+PAST@past-form-for-unreal | O2 a=INDEFINITE yacht=yacht , | O what=what | V@helper-before-verb would=CONDITIONAL | S you=you | Vb do=do | T all=all day=day ?
    story.4:
      say: S I=i | V would=CONDITIONAL@unreal-result-with(would) sail=sail | P to=to an=INDEFINITE island=island | L2 and=and | V2 cook=cook | O2 fish=fish stew=stew | R2 for=for the=DEFINITE villagers=villager .
      clauses: 2=main
    story.5:
      say: X@response-first congratulations=congratulations , | S you=you | V have=PERFECT | T@frequency-before-verb just=just | Vb opened=open+PARTICIPLE | O another=other restaurant=restaurant !
  questions:
    - What is Tom doing while he dreams? | Peeling potatoes. | Washing dishes. | Baking bread.
    - What would Tom do on the island? | Cook for people. | Sleep on the beach. | Build a house.

regrets:
  title: Regrets
  patterns:
    unreal-past:
      name: Imagining a different past
      shape:
        - if S had V+ed , S would have V+ed
        - S would have V+ed if S had V+ed
      notes: unreal-past-with(would_have) verb-form-after(had,PARTICIPLE)
      forms:
        - leave → had left
        - catch → would have caught
    past-mistakes:
      name: What should have been done
      shape:
        - S should have V+ed
        - S should not have V+ed
      notes: should-have-with(should_have) verb-form-after(have,PARTICIPLE)
      forms:
        - warn → should have warned
        - spend → should not have spent
  sentences:
    unreal-past.1:
      say: L2 if=if | S2 I=i | V2 had=PAST_PERFECT left=leave+PARTICIPLE | T2 earlier=early+COMPARATIVE , | S I=i | V would=CONDITIONAL@unreal-past-with(would_have) have=PERFECT caught=catch-transport+PARTICIPLE | O the=DEFINITE train=train .
      also:
        - S V O L2 S2 V2 T2
        - had I left earlier, I would have caught the train.
        - I would have caught the train had I left earlier.
      not: would have caught > would had caught @plain-verb-with(would) / would caught @word-needed(have) / would have catching @verb-form-after(have,PARTICIPLE)
    unreal-past.2:
      say: L2 if=if | S2 you=you | V2 had=PAST_PERFECT followed=follow+PARTICIPLE | O2 the=DEFINITE recipe=recipe , | S the=DEFINITE pancakes=pancake | V would=CONDITIONAL@unreal-past-with(would_have) not=not have=PERFECT burned=burn-intransitive+PARTICIPLE .
      also:
        - S V L2 S2 V2 O2
        - had you followed the recipe, the pancakes would not have burned.
        - the pancakes would not have burned had you followed the recipe.
      not: had followed > had follow / had following @verb-form-after(had,PARTICIPLE) / would followed @unreal-past-with(had)
    unreal-past.3:
      say: S we=we | V would=CONDITIONAL@unreal-past-with(would_have) have=PERFECT arrived=arrive+PARTICIPLE | T sooner=soon+COMPARATIVE | L2 if=if | S2 we=we | V2 had=PAST_PERFECT chosen=choose+PARTICIPLE | O2 another=other route=route .
      also:
        - L2 S2 V2 O2 , S V T
        - had we chosen another route, we would have arrived sooner.
        - we would have arrived sooner had we chosen another route.
      not: chosen > chose / choose / choosing @verb-form-after(had,PARTICIPLE)
    unreal-past.4:
      say: L2 if=if | S2 the=DEFINITE helicopter=helicopter | V2 had=PAST_PERFECT not=not come=come+PARTICIPLE , | S the=DEFINITE sailors=sailor | V would=CONDITIONAL@unreal-past-with(would_have) have=PERFECT drowned=drown+PARTICIPLE .
      also:
        - S V L2 S2 V2
        - had the helicopter not come, the sailors would have drowned.
        - the sailors would have drowned had the helicopter not come.
      not: had not come > had not came / had not coming @verb-form-after(had,PARTICIPLE) / not had come @word-before-word(had,not)
    unreal-past.5:
      say: V would=CONDITIONAL@unreal-past-with(would_have) | S she=she | Vb have=PERFECT resigned=resign+PARTICIPLE | L2 if=if | S2 her=her employer=employer | V2 had=PAST_PERFECT paid=pay+PARTICIPLE | R2 [ her=she ] | O2 more=more ?
      also:
        - L2 S2 V2 R2 O2 , V S Vb
        - would she have resigned had her employer paid her more?
        - had her employer paid her more, would she have resigned?
      not: have resigned > has resigned / had resigned @plain-verb-with(would) / resigned @word-needed(have)
    past-mistakes.1:
      say: S I=i | V should=should@should-have-with(should_have) have=PERFECT read=read+PARTICIPLE | O the=DEFINITE contract=contract | M more=more carefully=carefully .
      also: I should have more carefully read the contract.
      not: should have > should had / should to have @plain-verb-with(should) / have should @word-before-word(should,have)
    past-mistakes.2:
      say: S you=you | V should=should@should-have-with(should_have) have=PERFECT consulted=consult+PARTICIPLE | O a=INDEFINITE doctor=doctor | L2 before=before | V2 taking=take-medicine+GERUND | O2 this=this medication=medication .
      also: L2 V2 O2 , S V O
      not: have consulted > consulted @word-needed(have) / had consulted @plain-verb-with(should) / have consulting @verb-form-after(have,PARTICIPLE)
    past-mistakes.3:
      say: S we=we | V should=should@should-have-with(should_have) not=not have=PERFECT spent=spend+PARTICIPLE | O all=all our=our savings=savings | M on=on furniture=furniture .
      also: we should have not spent all our savings on furniture.
      not: have spent > had spent @plain-verb-with(should) / spent @word-needed(have) / have spending @verb-form-after(have,PARTICIPLE)
    past-mistakes.4:
      say: S the=DEFINITE manufacturer=manufacturer | V should=should@should-have-with(should_have) have=PERFECT warned=warn+PARTICIPLE | O customers=customer | M about=about the=DEFINITE faulty=faulty cables=cable .
      also:
        - the manufacturer should have warned the customers about faulty cables.
        - the manufacturer should have warned customers about faulty cables.
      not: should have > should has / should had / should to have @plain-verb-with(should)
    past-mistakes.5:
      say: V should=should@should-have-with(should_have) | S I=i | Vb have=PERFECT responded=respond+PARTICIPLE | O to=to her=her criticism=criticism | M more=more calmly=calmly ?
      also:
        - V S Vb M O
        - should I have more calmly responded to her criticism?
      not: have responded > responded @word-needed(have) / had responded @plain-verb-with(should) / have responding @verb-form-after(have,PARTICIPLE)
    story.1:
      say: S Mr._Silva=mr-silva | V returns=return | P from=from a=INDEFINITE long=long trip=trip | L2 and=and | V2 finds=find | O2 his=his garden=garden | C2@complement-after-object full=full of=of weeds=weed .
      clauses: 2=main
    story.2:
      say: S I=i | V am=be | C sorry=sorry , | S2 I=i | V2 should=should@should-have-with(should_have) not=not have=PERFECT neglected=neglect+PARTICIPLE | O2 your=your garden=garden .
      clauses: 2=main
    story.3:
      say: T then=then | S they=they | V discover=discover | O an=INDEFINITE enormous=enormous pumpkin=pumpkin | P behind=behind the=DEFINITE hedge=hedge .
    story.4:
      say: L2 if=if | S2 I=i | V2 had=PAST_PERFECT been=be+PARTICIPLE | P2 here=here , | S I=i | V would=CONDITIONAL@unreal-past-with(would_have) have=PERFECT removed=remove+PARTICIPLE | O this=this plant=plant | M together=together with=with the=DEFINITE weeds=weed .
    story.5:
      say: S the=DEFINITE pumpkin=pumpkin | V wins=win | O a=INDEFINITE prize=prize , | L2 and=and | S2 Omar=omar | T2@adverb-before-verb now=now | M2@adverb-before-verb proudly=proudly | V2 calls=call-name | O2 himself=self | C2@complement-after-object a=INDEFINITE gardener=gardener .
      clauses: 2=main
  questions:
    - Where is the pumpkin growing? | Behind the hedge. | Beside the gate. | Under a bench.
    - Why did the pumpkin plant survive? | Omar neglected the garden. | Omar watered it daily. | Mr. Silva covered it.

getting-things-done:
  title: Getting things done
  patterns:
    having-things-done:
      name: Having something done
      shape: S have O V+ed
      notes: have-done-with(have) form-needed(PARTICIPLE)
      forms:
        - repair it → have it repaired
        - paint it → have it painted
    making-and-letting:
      name: Making or letting someone act
      shape:
        - S make O V
        - S let O V
      notes: causative-with(make) permission-with(let) plain-verb-with(make)
  sentences:
    having-things-done.1:
      say: S I=i | V had=CAUSATIVE+PAST@have-done-with(had) | O@object-between-verbs my=my laptop=laptop | Vb repaired=repair+PARTICIPLE | P at=at a=INDEFINITE store=store near=near the=DEFINITE market=market .
      also: P , S V O Vb
      not: repaired > repairing / to repaired / to repairing @form-needed(PARTICIPLE)
    having-things-done.2:
      say: S we=we | V are=PROGRESSIVE having=CAUSATIVE@have-done-with(having) | O@object-between-verbs the=DEFINITE kitchen=kitchen ceiling=ceiling | Vb painted=paint+PARTICIPLE | T next=next week=week .
      also: T S V O Vb
      not: painted > paint / painting / paints @form-needed(PARTICIPLE)
    having-things-done.3:
      say: P where=where | V can=can | S I=i | Vb have=CAUSATIVE@have-done-with(have) | O my=my diploma=diploma | Vc translated=translate+PARTICIPLE | M into=into English=english ?
      not: translated > translate / translating / translates @form-needed(PARTICIPLE)
    having-things-done.4:
      say: S you=you | V should=should have=CAUSATIVE@have-done-with(have) | O@object-between-verbs your=your chimney=chimney | Vb cleaned=clean-verb+PARTICIPLE | T before=before winter=winter .
      also: T , S V O Vb
      not: cleaned > cleans / to cleaned / to cleaning @form-needed(PARTICIPLE)
    having-things-done.5:
      say: S Ms._Novak=ms-novak | V had=CAUSATIVE+PAST@have-done-with(had) | O@object-between-verbs new=new brochures=brochure | Vb printed=print+PARTICIPLE | M for=for the=DEFINITE conference=conference .
      also:
        - M , S V O Vb
        - S V O M Vb
        - Ms. Novak had new conference brochures printed.
        - Ms. Novak had the new conference brochures printed.
      not: printed > print / prints / were printed @form-needed(PARTICIPLE)
    making-and-letting.1:
      say: S the=DEFINITE client=client | V made=CAUSATIVE+PAST@causative-with(made) | O@object-between-verbs us=we | Vb change=change@plain-verb-with(made) | Ob the=DEFINITE design=design | T three=three times=time-occasion .
      also: T S V O Vb Ob
      not: change > to change / changed / changing @plain-verb-with(made)
    making-and-letting.2:
      say: S my=my landlady=landlady | V lets=let@permission-with(lets) | O@object-between-verbs me=i | Vb keep=keep-store@plain-verb-with(lets) | Ob my=my bicycle=bicycle | P in=in the=DEFINITE cellar=cellar .
      not: keep > to keep / keeping / keeps @plain-verb-with(lets)
    making-and-letting.3:
      say: S this=this melody=melody | T@frequency-before-verb always=always | V makes=CAUSATIVE@causative-with(makes) | O@object-between-verbs me=i | Vb think=think@plain-verb-with(makes) | Ob of=about my=my wife=wife .
      not: think > to think / thinking / thinks @plain-verb-with(makes)
    making-and-letting.4:
      say: X@courtesy-before-verb please=please | V do=AUXILIARY not=not let=let+IMPERATIVE@permission-with(let) | O@object-between-verbs your=your dog=dog | Vb chew=chew@plain-verb-with(let) | Ob the=DEFINITE rug=rug .
      also: V O Vb Ob , X
      not: chew > chews / to chew / chewing @plain-verb-with(let)
    making-and-letting.5:
      say: S Sara=sara and=and Omar=omar | V let=let+PAST@permission-with(let) | O@object-between-verbs their=their daughter=daughter | Vb decorate=decorate@plain-verb-with(let) | Ob the=DEFINITE cake=cake | T yesterday=yesterday .
      also:
        - T S V O Vb Ob
        - Omar and Sara let their daughter decorate the cake yesterday.
        - yesterday Omar and Sara let their daughter decorate the cake.
      not: decorate > decorated / to decorate / decorates @plain-verb-with(let)
    story.1:
      say: S Omar=omar | V has=CAUSATIVE@have-done-with(has) | O@object-between-verbs his=his only=only-adj suit=suit | Vb cleaned=clean-verb+PARTICIPLE | M for=for the=DEFINITE school=school concert=concert .
    story.2:
      say: L2 before=before | V2 leaving=leave+GERUND , | S he=he | V lets=let@permission-with(lets) | O@object-between-verbs his=his daughter=daughter | Vb eat=eat | Ob cherries=cherry | P on=on his=his lap=lap .
    story.3:
      say: S a=INDEFINITE red=red stain=stain | V appears=appear | P on=on his=his jacket=jacket , | L2 and=and | S2 Sara=sara | V2 makes=CAUSATIVE@causative-with(makes) | O2@object-between-verbs him=he | V2b stand=stand | C2 still=still-motionless .
      clauses: 2=main
    story.4:
      say: S she=she | M@adverb-before-verb calmly=calmly | V pins=pin-verb | O a=INDEFINITE tulip=tulip | P over=over the=DEFINITE stain=stain .
    story.5:
      say: P at=at the=DEFINITE concert=concert , | S his=his colleagues=colleague | V say=say | L2 that=that-clause | S2 he=he | V2 has=PERFECT | T2@frequency-before-verb never=never | V2b looked=look-seem+PARTICIPLE | C2 so=so-degree elegant=elegant .
      clauses: 2=O
  questions:
    - What causes the stain? | Cherries. | Tomato soup. | Red paint.
    - How does Sara solve the problem? | She hides the stain. | She washes the jacket. | She borrows a suit.

cause-and-effect:
  title: Cause and effect
  patterns:
    degree-and-result:
      name: Saying how strong the effect is
      shape:
        - S V so C that S V
        - S V such a … that S V
        - so many … that S V
      notes: degree-result-with(that) fixed-pair(so,that)
      forms:
        - so salty
        - such a day
        - so many people
    growing-together:
      name: Two things that change together
      shape:
        - the more S V , the more S V
        - the C+er S V , the C+er S V
      notes: the-more-with(the_more,the_more) form-needed(COMPARATIVE)
      forms:
        - big → the bigger
        - expensive → the more expensive
        - little → the less
  sentences:
    degree-and-result.1:
      say: S the=DEFINITE soup=soup | V was=be+PAST | C so=so-degree salty=salty | L2 [ that=that-clause@degree-result-with(that) ] | S2 nobody=nobody | V2 could=can+PAST eat=eat | O2 it=it .
      also:
        - C V S L2 S2 V2 O2
        - nobody could eat the soup, it was so salty.
      not: so salty > such salty / as salty @fixed-pair(so,that) / so much salty @word-not-needed(much)
    degree-and-result.2:
      say: S the=DEFINITE fog=fog | V was=be+PAST | C so=so-degree dense=dense | L2 [ that=that-clause@degree-result-with(that) ] | S2 we=we | V2 could=can+PAST not=not see=see | O2 the=DEFINITE bridge=bridge .
      also:
        - C V S L2 S2 V2 O2
        - we could not see the bridge, the fog was so dense.
      not: so dense > such dense / as dense @fixed-pair(so,that) / so much dense @word-not-needed(much)
    degree-and-result.3:
      say: S she=she | V spoke=speak+PAST | M so=so-degree confidently=confidently | L2 [ that=that-clause@degree-result-with(that) ] | S2 [ the=DEFINITE ] investors=investor | V2 believed=believe+PAST | O2 every=every word=word .
      not: so confidently > such confidently / as confidently @fixed-pair(so,that) / so much confidently @word-not-needed(much)
    degree-and-result.4:
      say: S it=PLACEHOLDER | V was=be+PAST | C such=such an=INDEFINITE exhausting=exhausting day=day | L2 [ that=that-clause@degree-result-with(that) ] | S2 I=i | V2 fell_asleep=fall-asleep+PAST | T2 at=at dinner=dinner .
      also: I fell asleep at dinner, it was such an exhausting day.
      not: such an exhausting > a such exhausting / an such exhausting @word-before-word(such,an) / too an exhausting @fixed-pair(such,that)
    degree-and-result.5:
      say: X there=PLACEHOLDER | V were=be+PAST>exist | S@existing-thing-after-verb so=so-degree many=many candidates=candidate | L2 [ that=that-clause@degree-result-with(that) ] | S2 [ the=DEFINITE ] interviews=job-interview | V2 lasted=last-verb+PAST | T2 all=all week=week .
      not: so many > such many @fixed-pair(so,that) / so much @word-for-this-sense(many,much) / so many of @word-not-needed(of)
    growing-together.1:
      say: M2@comparison-first the=LINKER@the-more-with(the_more,the_more) more=more | S2 I=i | V2 practice=practice-verb , | M@comparison-first the=LINKER more=more confidently=confidently | S I=i | V speak=speak .
      also: I speak more confidently the more I practice.
      not: the more confidently > more confidently @word-needed(the) / the most confidently / the much confidently @form-needed(COMPARATIVE)
    growing-together.2:
      say: C2@comparison-first the=LINKER@the-more-with(the_bigger,the_higher) bigger=big+COMPARATIVE | S2 the=DEFINITE loan=loan | V2 is=be , | C@comparison-first the=LINKER higher=high+COMPARATIVE | S the=DEFINITE monthly=monthly payments=payment | V are=be .
      also:
        - the bigger the loan, the higher the monthly payments.
        - the bigger the loan is, the higher the monthly payments.
        - the bigger the loan, the higher the monthly payments are.
        - the monthly payments are higher the bigger the loan is.
        - the monthly payments are higher the bigger the loan.
      not: the higher > the high / the highest @form-needed(COMPARATIVE) / higher @word-needed(the)
    growing-together.3:
      say: M2@comparison-first the=LINKER@the-more-with(the_more,the_more) more=more | S2 you=you | V2 rub=rub | O2 your=your eyes=eye , | M@comparison-first the=LINKER more=more | S they=they | V [ will=FUTURE ] itch=itch .
      not: the more you > more you @word-needed(the) / the most you / the much you @form-needed(COMPARATIVE)
    growing-together.4:
      say: O2@comparison-first the=LINKER@the-more-with(the_less,the_less) less=less plastic=plastic | S2 we=we | V2 use=use , | M@comparison-first the=LINKER less=less | S we=we | V harm=harm-verb | O the=DEFINITE environment=environment .
      also:
        - we harm the environment less the less plastic we use.
        - the less we use plastic, the less we harm the environment.
        - we harm the environment less the less we use plastic.
      not: the less plastic > the least plastic / the little plastic @form-needed(COMPARATIVE) / less plastic @word-needed(the)
    growing-together.5:
      say: T2@comparison-first the=LINKER@the-more-with(the_longer,the_more) longer=long-time+COMPARATIVE | S2 the=DEFINITE drought=drought | V2 lasted=last-verb+PAST , | C@comparison-first the=LINKER more=more expensive=expensive | S wheat=wheat | V became=become+PAST .
      also:
        - wheat became more expensive the longer the drought lasted.
        - the longer the drought, the more expensive wheat became.
      not: the longer > the long / the longest @form-needed(COMPARATIVE) / the more longer @word-not-needed(more)
    story.1:
      say: S Mr._Silva's=mr-silva+POSSESSIVE cat=cat | V climbs=climb | M so=so-degree high=high-adv | P up=up a=INDEFINITE pine_tree=pine-tree | L2 that=that-clause@degree-result-with(that) | S2 nobody=nobody | V2 can=can reach=reach | O2 it=it .
    story.2:
      say: M2@comparison-first the=LINKER@the-more-with(the_louder,the_farther) louder=loudly+COMPARATIVE | S2 the=DEFINITE neighbors=neighbor | V2 shout=shout , | M@comparison-first the=LINKER farther=far+COMPARATIVE | S it=it | V crawls=crawl | P along=along the=DEFINITE branch=branch .
    story.3:
      say: S Leo=leo | V climbs=climb | O the=DEFINITE tree=tree , | L2 but=but | V2 gets=become:get | C2 so=so-degree scared=scared | L3 that=that-clause@degree-result-with(that) | S3 he=he | V3 cannot=can+not move=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S the=DEFINITE cat=cat | V yawns=yawn , | V2@verb-first-no-subject steps=step-verb | P2 over=over him=he | L3 and=and | V3 goes_down=descend:go_down | M3 for=for dinner=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S Mr._Silva=mr-silva | V brings=bring | O a=INDEFINITE ladder=ladder | L2 and=and | V2 promises=promise | V2b not=not to=INFINITIVE tell=tell | R2 any=any journalists=journalist .
      clauses: 2=main
  questions:
    - Why does Leo stop moving? | He is scared. | He is injured. | His coat is caught.
    - Who needs the ladder in the end? | Leo. | The cat. | A neighbor's child.

in-what-order:
  title: In what order
  patterns:
    earlier-past:
      name: What had happened earlier
      shape:
        - when S V+ed , S had already V+ed
        - S V+ed that S had V+ed
      notes: earlier-past-with(had) verb-form-after(had,PARTICIPLE)
      forms:
        - close → had closed
        - forget → had forgotten
    time-limits:
      name: Saying when something starts or ends
      shape:
        - S V as soon as S V
        - S V until S V
      notes: as-soon-as-with(as_soon_as) until-with(until) present-for-future
  sentences:
    earlier-past.1:
      say: L2 when=when-link | S2 I=i | V2 reached=reach+PAST | O2 the=DEFINITE embassy=embassy , | S it=it | V had=PAST_PERFECT@earlier-past-with(had) | T@frequency-before-verb [ already=already ] | Vb closed=close+PARTICIPLE .
      also:
        - L2 S2 V2 O2 , S (V Vb T / T V Vb)
        - S V (T Vb) L2 S2 V2 O2
        - the embassy had already closed when I reached it.
        - when I reached it, the embassy had already closed.
        - the embassy had closed already when I reached it.
      not: had already closed > has already closed @earlier-past-with(had) / had already close / had already closing @verb-form-after(had,PARTICIPLE)
    earlier-past.2:
      say: S Mia=mia | V realized=realize+PAST | L2 [ that=that-clause ] | S2 she=she | V2 had=PAST_PERFECT@earlier-past-with(had) misunderstood=misunderstand+PARTICIPLE | O2 the=DEFINITE client's=client+POSSESSIVE question=question .
      clauses: 2=O
      also: Mia realized that she misunderstood the client's question.
      not: misunderstood > misunderstand / misunderstanding / misunderstands @verb-form-after(had,PARTICIPLE)
    earlier-past.3:
      say: L2 when=when-link | S2 the=DEFINITE plumber=plumber | V2 arrived=arrive+PAST , | S we=we | V had=PAST_PERFECT@earlier-past-with(had) | T@frequency-before-verb [ already=already ] | Vb fixed=fix+PARTICIPLE | O the=DEFINITE leak=leak-noun .
      also:
        - L2 S2 V2 , S (V Vb O T / T V Vb O)
        - S V (T Vb-O) L2 S2 V2
        - S T V Vb O L2 S2 V2
      not: had already fixed > have already fixed @earlier-past-with(had) / had already fix / had already fixing @verb-form-after(had,PARTICIPLE)
    earlier-past.4:
      say: V had=PAST_PERFECT@earlier-past-with(had) | S you=you | T@frequency-before-verb [ ever=ever ] | Vb used=use+PARTICIPLE | O a=INDEFINITE microscope=microscope | L2 before=before | S2 you=you | V2 started=start+PAST | V2b studying=study+GERUND | O2 biology=biology ?
      also:
        - L2 S2 V2 V2b O2 , V S T Vb O
        - had you ever used a microscope before studying biology?
        - before studying biology, had you ever used a microscope?
      not: used > use / using / uses @verb-form-after(had,PARTICIPLE)
    earlier-past.5:
      say: S [ the=DEFINITE ] passengers=passenger | V were=be+PAST | C furious=furious | L2 because=because | S2 their=their belongings=belongings | V2 had=PAST_PERFECT@earlier-past-with(had) vanished=vanish+PARTICIPLE .
      also:
        - L2 S2 V2 , S V C
        - the passengers were furious because their belongings vanished.
        - because their belongings vanished, the passengers were furious.
      not: had vanished > had vanish / had vanishing @verb-form-after(had,PARTICIPLE) / has vanished @earlier-past-with(had)
    time-limits.1:
      say: S I=i | V will=FUTURE call=call | O [ you=you ] | L2 as_soon_as=as-soon-as@as-soon-as-with(as_soon_as) | S2 the=DEFINITE seminar=seminar | V2 ends=end-verb@present-for-future .
      also: L2 S2 V2 , S V O
      not: ends > will end / would end / ending @present-for-future
    time-limits.2:
      say: V stir=stir+IMPERATIVE | O the=DEFINITE mixture=mixture | M gently=gently | L2 until=until@until-with(until) | S2 it=it | V2 becomes=become@present-for-future | C2 smooth=smooth .
      also:
        - M V O L2 S2 V2 C2
        - L2 S2 V2 C2 , (V-O M)
        - stir it gently until the mixture becomes smooth.
        - gently stir it until the mixture becomes smooth.
        - stir gently until the mixture becomes smooth.
        - gently stir until the mixture becomes smooth.
        - stir the mixture gently until smooth.
        - gently stir the mixture until smooth.
      not: becomes > will become / becoming @present-for-future / become @verb-agrees
    time-limits.3:
      say: L2 as_soon_as=as-soon-as@as-soon-as-with(as_soon_as) | S2 the=DEFINITE conductor=conductor | V2 appeared=appear+PAST , | S the=DEFINITE audience=audience | V began=begin+PAST | Vb to=INFINITIVE clap=clap .
      also: S V Vb L2 S2 V2
      not: as_soon_as > as_soon_as that @word-not-needed(that) / as_soon_as of @word-not-needed(of) / soon @fixed-expression(as_soon_as)
    time-limits.4:
      say: S we=we | V cannot=can+not start=start | O the=DEFINITE project=project | L2 until=until@until-with(until) | S2 we=we | V2 receive=receive@present-for-future | O2 [ the=DEFINITE ] payment=payment .
      also: L2 S2 V2 O2 , S V O
      not: receive > will receive / would receive / receiving @present-for-future
    time-limits.5:
      say: S [ the=DEFINITE ] pedestrians=pedestrian | V waited=wait+PAST | M patiently=patiently | L2 until=until@until-with(until) | S2 the=DEFINITE traffic_light=traffic-light | V2 turned=turn+PAST>become | C2 green=green .
      also:
        - S M V L2 S2 V2 C2
        - L2 S2 V2 C2 , S (V M)
        - M , S V L2 S2 V2 C2
      not: until > until that @word-not-needed(that) / until to @word-not-needed(to) / by @word-for-this-sense(until,by)
    story.1:
      say: S Nina=nina | V worked=work+PAST | O on=on her=her thesis=thesis | L2 until=until@until-with(until) | S2 her=her laptop=laptop | M2@adverb-before-verb suddenly=suddenly | V2 broke_down=break-down+PAST | T2 at=at dawn=dawn .
    story.2:
      say: S she=she | V had=PAST_PERFECT@earlier-past-with(had) | T@frequency-before-verb never=never | Vb made=make+PARTICIPLE | O a=INDEFINITE backup=backup , | L2 so=so | S2 she=she | V2 called=call+PAST | O2 Tom=tom | M2 in=in tears=tear .
      clauses: 2=main
    story.3:
      say: L2 as_soon_as=as-soon-as@as-soon-as-with(as_soon_as) | S2 he=he | V2 heard=hear+PAST | O2 the=DEFINITE news=news , | S he=he | V brought=bring+PAST | R her=she | O a=INDEFINITE printed=print+PARTICIPLE copy=copy .
    story.4:
      say: S she=she | V had=PAST_PERFECT forgotten=forget+PARTICIPLE | L2 that=that-clause | S2 she=she | V2 had=PAST_PERFECT@earlier-past-with(had) sent=send+PARTICIPLE | R2 him=he | O2 a=INDEFINITE draft=draft | T2 on=on Sunday=sunday .
      clauses: 2=O
    story.5:
      say: S I=i | V understood=understand+PAST | O nothing=nothing , | L2 but=but | S2 I=i | V2 have=PERFECT been=PROGRESSIVE | M2@adverb-before-verb proudly=proudly | V2b showing=show | O2 it=it | R2 to=to every=every customer=customer !
      clauses: 2=main
  questions:
    - What had Nina forgotten? | That Tom had a draft. | Her password. | The date of her exam.
    - What has Tom been doing with the thesis? | Showing it to customers. | Correcting its mistakes. | Writing recipes on it.

making-a-case:
  title: Making a case
  patterns:
    adding-a-point:
      name: Adding a stronger point
      shape:
        - S V not only … but also …
        - S not only V but also V
      notes: not-only-with(not_only,but_also) parallel-halves
    one-or-none:
      name: One of two, or none of them
      shape:
        - either … or …
        - neither … nor …
      notes: either-or-with(either) neither-nor-with(neither) single-negative(neither)
  sentences:
    adding-a-point.1:
      say: S this=this apartment=apartment | V is=be | C not=not only=only@not-only-with(not_only,but_also) cozy=cozy | Cb but=but [ also=also ] affordable=affordable .
      also:
        - this apartment is not only affordable but also cozy.
        - not only is this apartment cozy but also affordable.
        - this apartment is not only cozy but affordable also.
      not: but also > or also / so also @fixed-pair(not_only,but_also) / also but @word-before-word(but,also)
    adding-a-point.2:
      say: S solar=solar energy=energy | V is=be | C not=not only=only@not-only-with(not_only,but_also) cleaner=clean+COMPARATIVE | Cb but=but [ also=also ] cheaper=cheap+COMPARATIVE | M@standard-after-adjective than=than coal=coal .
      also:
        - S V C M Cb
        - solar energy is not only cheaper but also cleaner than coal.
        - solar energy is not only cheaper than coal but also cleaner.
        - not only is solar energy cleaner but also cheaper than coal.
        - not only is solar energy cleaner than coal but also cheaper.
      not: not only > no only / only not / none only @fixed-expression(not_only)
    adding-a-point.3:
      say: S you=you | X@particle-before-focus(not_only) not=not only=only@not-only-with(not_only,but_also) | V identified=identify+PAST | O the=DEFINITE problem=problem | L2 but=but [ also=also ] | V2 found=find+PAST | O2 a=INDEFINITE solution=solution .
      clauses: 2=main
      also: you not only identified a problem but also found the solution.
      not: found > finding / to find / finds @parallel-halves
    adding-a-point.4:
      say: S vaccines=vaccine | V protect=protect | O not=not only=only@not-only-with(not_only,but_also) our=our children=child | Ob but=but [ also=also ] the=DEFINITE whole=whole community=community .
      also:
        - vaccines not only protect our children but also the whole community.
        - vaccines protect not only our children but the whole community also.
      not: but also > or also / so also @fixed-pair(not_only,but_also) / also but @word-before-word(but,also)
    adding-a-point.5:
      say: S she=she | V is=be | C not=not only=only@not-only-with(not_only,but_also) my=my colleague=colleague | Cb but=but [ also=also ] my=my closest=close-adj+SUPERLATIVE friend=friend .
      also:
        - she is not only my closest friend but also my colleague.
        - not only is she my colleague but also my closest friend.
        - she is not only my colleague but my closest friend also.
      not: not only > no only / only not / none only @fixed-expression(not_only)
    one-or-none.1:
      say: S we=we | V can=can | X@particle-before-focus(either) either=either@either-or-with(either) | Vb postpone=postpone | O the=DEFINITE conference=conference | L2 or=or | V2 hold=hold-event | O2 it=it | M2 online=online .
      clauses: 2=main
      also:
        - we can either hold the conference online or postpone it.
        - S X V Vb O L2 V2 O2 M2
        - we can postpone the conference or hold it online.
        - X S V Vb O L2 V2 O2 M2
        - we can hold the conference online or postpone it.
      not: or hold > nor hold / and hold / either hold @fixed-pair(either,or)
    one-or-none.2:
      say: S I=i | V have=have | O neither=neither@neither-nor-with(neither) the=DEFINITE time=time | Ob nor=nor the=DEFINITE energy=energy | M for=for an=INDEFINITE argument=argument-quarrel .
      also:
        - I have neither the energy nor the time for an argument.
        - I have neither time nor energy for an argument.
        - I have neither energy nor time for an argument.
        - I have neither the time nor energy for an argument.
        - I have neither the energy nor time for an argument.
      not: nor > and / neither / but @fixed-pair(neither,nor)
    one-or-none.3:
      say: S you=you | V can=can submit=submit | O your=your application=application | M [ either=either@either-or-with(either) ] online=online | Mb or=or in_person=in-person .
      also:
        - you can submit your application either in person or online.
        - you can either submit your application online or in person.
        - you can either submit your application in person or online.
      not: or > nor / but / either @fixed-pair(either,or)
    one-or-none.4:
      say: S neither=neither@neither-nor-with(neither) the=DEFINITE seller=seller | Sb@subject-before-verb nor=nor the=DEFINITE manufacturer=manufacturer | V answered=answer+PAST | O my=my complaint=complaint .
      also:
        - neither the manufacturer nor the seller answered my complaint.
        - neither the seller nor manufacturer answered my complaint.
        - neither seller nor manufacturer answered my complaint.
      not: nor the manufacturer > and the manufacturer / neither the manufacturer @fixed-pair(neither,nor) / nor the manufacturer not @single-negative(neither)
    one-or-none.5:
      say: L@particle-first(either) either=either@either-or-with(either) | S this=this thermometer=thermometer | V is=be | C faulty=faulty | L2 or=or | S2 you=you | V2 have=have | O2 a=INDEFINITE high=high fever=fever .
      clauses: 2=main
      also:
        - either you have a high fever or this thermometer is faulty.
        - this thermometer is faulty or you have a high fever.
        - you have a high fever or this thermometer is faulty.
        - this thermometer is either faulty or you have a high fever.
      not: or > nor / either / but @fixed-pair(either,or)
    story.1:
      say: S Tom's=tom+POSSESSIVE new=new dessert=dessert | V contains=contain | O not=not only=only@not-only-with(not_only,but_also) peaches=peach | Ob but=but also=also olives=olive .
    story.2:
      say: S neither=neither@neither-nor-with(neither) Mia=mia | Sb@subject-before-verb nor=nor Leo=leo | V can=can eat=eat | O more=more than=than one=one spoonful=spoonful .
    story.3:
      say: X@comment-first frankly=frankly , | S you=you | V must=must | Xb@particle-before-focus(either) either=either@either-or-with(either) | Vb change=change | O the=DEFINITE recipe=recipe | L2 or=or | V2 find=find | O2 braver=brave+COMPARATIVE friends=friend .
      clauses: 2=main
    story.4:
      say: M slightly=slightly offended=offended , | S Tom=tom | V adds=add | O some=some vinegar=vinegar | L2 and=and | V2 serves=serve | O2 the=DEFINITE dessert=dessert | M2 as=as a=INDEFINITE salad=salad .
      clauses: 2=main
    story.5:
      say: S his=his friends=friend | V eat=eat | O everything=everything | L2 and=and | V2 call=call-name | O2 him=he | C2@complement-after-object a=INDEFINITE genius=genius .
      clauses: 2=main
  questions:
    - What does Tom add to the dish? | Vinegar. | Honey. | Cream.
    - What do Mia and Leo think of the salad? | They love it. | It is too sour. | It is too sweet.

adding-detail:
  title: Adding detail
  patterns:
    owner-or-place:
      name: Describing by owner or place
      shape:
        - … whose S V
        - … where S V
      notes: whose-with(whose) where-clause-with(where) relative-after-noun
    extra-information:
      name: Adding information in passing
      shape:
        - S , who V … , V
        - S , which … , V
      notes: extra-information animate-or-thing(who,which)
  sentences:
    owner-or-place.1:
      say: S I=i | V have=have | O a=INDEFINITE colleague=colleague | S2@relative-word-first whose=whose-link@whose-with(whose) daughter=daughter | V2 plays=play-music | O2 [ the=DEFINITE ] cello=cello .
      clauses: 2=in-O
      not: whose > who / which @whose-with(whose) / whose her @word-not-needed(her)
    owner-or-place.2:
      say: S this=this | V is=be | C the=DEFINITE cottage=cottage | P2@relative-word-first where=where-link@where-clause-with(where) | S2 we=we | V2 spent=spend-time+PAST | O2 our=our first=first summer=summer | M2 together=together .
      clauses: 2=in-C
      also: this cottage is where we spent our first summer together.
      not: where > which / what / whose @where-clause-with(where)
    owner-or-place.3:
      say: S passengers=passenger | S2@relative-word-first whose=whose-link@whose-with(whose) flights=flight | V2 were=PASSIVE+PAST canceled=cancel+PARTICIPLE | V will=FUTURE receive=receive | O compensation=compensation .
      clauses: 2=in-S
      not: whose > who / who their / whom @whose-with(whose)
    owner-or-place.4:
      say: V do=AUXILIARY | S you=you | Vb know=know | O [ a=INDEFINITE place=place ] | P2@relative-word-first where=where-link@where-clause-with(where) | S2 I=i | V2 can=can rent=rent-verb | O2 a=INDEFINITE scooter=scooter ?
      clauses: 2=in-O
      not: where > which / what / whose @where-clause-with(where)
    owner-or-place.5:
      say: S Leo=leo | V interviewed=interview-verb+PAST | O an=INDEFINITE author=author | S2@relative-word-first whose=whose-link@whose-with(whose) first=first novel=novel | V2 became=become+PAST | C2 a=INDEFINITE bestseller=bestseller .
      clauses: 2=in-O
      not: whose > who his / which @whose-with(whose) / whose his @word-not-needed(his)
    extra-information.1:
      say: S my=my neighbor=neighbor , | S2@relative-word-first who=RELATIVE@extra-information | V2 is=be | C2 a=INDEFINITE retired=retired engineer=engineer , | V repaired=repair+PAST | O my=my telescope=telescope .
      clauses: 2=in-S
      also:
        - my neighbor, a retired engineer, repaired my telescope.
        - a retired engineer, my neighbor repaired my telescope.
        - my neighbor, who repaired my telescope, is a retired engineer.
      not: who > which @animate-or-thing(who,which) / who he @word-not-needed(he) / what @word-for-this-sense(who,what)
    extra-information.2:
      say: S the=DEFINITE old=old mill=mill , | S2@relative-word-first which=RELATIVE@extra-information | V2 was=be+PAST | C2 empty=empty | T2 for=for decades=decade , | V is=be | T now=now | C a=INDEFINITE museum=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2-C2 T2) , (V T C / V C T / T V C)
        - T S , S2 (V2-C2 T2) , V C
        - the old mill, empty for decades, is now a museum.
        - the old mill, empty for decades, is a museum now.
        - the old mill, which is now a museum, was empty for decades.
        - the old mill was empty for decades; it is now a museum.
        - the old mill was empty for decades; now it is a museum.
      not: which > who @animate-or-thing(who,which) / what @word-for-this-sense(which,what) / which it @word-not-needed(it)
    extra-information.3:
      say: S Ms._Novak=ms-novak , | S2@relative-word-first who=RELATIVE@extra-information | T2@frequency-before-verb seldom=seldom | V2 praises=praise | O2 anyone=anyone , | V called=call-name+PAST | O my=my sketch=sketch | C@complement-after-object a=INDEFINITE masterpiece=masterpiece .
      clauses: 2=in-S
      also: Ms. Novak, who called my sketch a masterpiece, seldom praises anyone.
      not: who > that @word-for-this-sense(who,that) / which @animate-or-thing(who,which) / who she @word-not-needed(she)
    extra-information.4:
      say: S this=this fabric=fabric , | O2@relative-word-first which=RELATIVE@extra-information | S2 I=i | V2 bought=buy+PAST | P2 in=in India=india , | V was=PASSIVE+PAST dyed=dye+PARTICIPLE | M by=by hand=hand .
      clauses: 2=in-S
      also:
        - this fabric, bought in India, was dyed by hand.
        - this fabric I bought in India was dyed by hand.
        - I bought this fabric, which was dyed by hand, in India.
      not: which I bought > which I bought it @word-not-needed(it) / what I bought @word-for-this-sense(which,what) / who I bought @animate-or-thing(who,which)
    extra-information.5:
      say: S Leo=leo | T@frequency-before-verb often=often | V returns=return | P to=to Cairo=cairo , | P2@relative-word-first where=where-link@extra-information | S2 he=he | T2@adverb-before-verb once=once-formerly | V2 studied=study+PAST | O2 journalism=journalism .
      clauses: 2=in-P
      also: (S T V P / S V T P / T S V P / S V P T) , P2 (S2 T2 V2 O2 / S2 V2 O2 T2 / T2 S2 V2 O2)
      not: where > which / that / what @where-clause-with(where)
    story.1:
      say: S Mia=mia , | S2@relative-word-first who=RELATIVE@extra-information | V2 adores=adore | O2 old=old books=book , | V finds=find | O a=INDEFINITE photograph=photo:photograph | P in=in one=one of=of them=they | Pb at=at the=DEFINITE market=market .
      clauses: 2=in-S
    story.2:
      say: S it=it | V shows=show | O a=INDEFINITE young=young woman=woman | P on=on the=DEFINITE porch=porch of=of the=DEFINITE house=house | P2@relative-word-first where=where-link@where-clause-with(where) | S2 Mr._Silva=mr-silva | V2 lives=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V brings=bring | O the=DEFINITE photograph=photo:photograph | R to=to Mr._Silva=mr-silva , | S2@relative-word-first who=RELATIVE@extra-information | V2 gazes=gaze | O2 at=at it=it | M2 in=in silence=silence .
      clauses: 2=in-R
    story.4:
      say: S this=this | V is=be | C my=my wife=wife , | O2@relative-word-first whose=whose-link@whose-with(whose) favorite=favorite book=book | S2 I=i | V2 lent=lend+PAST | R2 to=to someone=someone | T2 forty=forty years=year ago=ago .
      clauses: 2=in-C
    story.5:
      say: T the=DEFINITE next=next morning=morning , | S he=he | V finds=find | O that=that book=book | P on=on his=his porch=porch , | M with=with a=INDEFINITE note=note from=from Mia=mia .
  questions:
    - What had happened to the book? | Mr. Silva had lent it. | His wife had sold it. | A thief had taken it.
    - What does Mr. Silva find the next morning? | His wife's favorite book. | Another photograph. | An old letter.

decisions:
  title: Decisions
  patterns:
    action-left-out:
      name: Replacing or skipping an action
      shape:
        - instead of V+ing , S V
        - S V without V+ing
      notes: instead-with(instead_of) without-doing-with(without) form-needed(GERUND)
      forms:
        - buy → instead of buying
        - read → without reading
    preferring-an-action:
      name: Preferring one action to another
      shape:
        - S would rather V than V
        - S prefer V+ing to V+ing
      notes: preference-with(would_rather) plain-verb-with(would_rather) fixed-pair(prefer,to)
  sentences:
    action-left-out.1:
      say: L2 instead_of=instead-of@instead-with(instead_of) | V2 buying=buy+GERUND | O2 a=INDEFINITE new=new laptop=laptop , | S I=i | V repaired=repair+PAST | O the=DEFINITE old=old one=PLACEHOLDER@stand-in-word(one) .
      also:
        - S V O L2 V2 O2
        - I repaired the old laptop instead of buying a new one.
        - instead of buying a new one, I repaired the old laptop.
      not: buying > buy / to buy / bought @verb-form-after(instead_of,GERUND)
    action-left-out.2:
      say: S he=he | V signed=sign+PAST | O the=DEFINITE lease=lease | L2 without=without@without-doing-with(without) | V2 consulting=consult+GERUND | O2 a=INDEFINITE lawyer=lawyer .
      also: L2 V2 O2 , S V O
      not: consulting > consult / to consult / consulted @verb-form-after(without,GERUND)
    action-left-out.3:
      say: S we=we | V should=should cooperate=cooperate | L2 instead_of=instead-of@instead-with(instead_of) | V2 blaming=blame+GERUND | O2 each_other=each-other .
      also: L2 V2 O2 , S V
      not: blaming > to blame / we blame / blamed @verb-form-after(instead_of,GERUND)
    action-left-out.4:
      say: V can=can | S you=you | Vb understand=understand | O this=this movie=movie | L2 without=without@without-doing-with(without) | V2 reading=read+GERUND | O2 [ the=DEFINITE ] subtitles=subtitle ?
      also:
        - L2 V2 O2 , V S Vb O
        - can you understand this movie without the subtitles?
      not: reading > read / to read / you read @verb-form-after(without,GERUND)
    action-left-out.5:
      say: L2 instead_of=instead-of@instead-with(instead_of) | V2 selling=sell+GERUND | O2 their=their piano=piano , | S they=they | V donated=donate+PAST | O it=it | R to=to a=INDEFINITE school=school .
      also:
        - they donated their piano to a school instead of selling it.
        - instead of selling it, they donated their piano to a school.
      not: selling > sell / to sell / sold @verb-form-after(instead_of,GERUND)
    preferring-an-action.1:
      say: S I=i | V would=CONDITIONAL rather=prefer:would_rather@preference-with(would_rather) | Vb walk=walk | L2 than=than | V2 take=take-transport | O2 a=INDEFINITE crowded=crowded bus=bus .
      also:
        - rather than take a crowded bus, I would walk.
        - I would walk rather than take a crowded bus.
      not: walk > to walk / walking / walked @plain-verb-with(would_rather)
    preferring-an-action.2:
      say: V@helper-before-verb would=CONDITIONAL | S you=you | Vb rather=prefer:would_rather@preference-with(would_rather) | Vc chop=chop | O [ the=DEFINITE ] onions=onion | L2 or=or | V2@verb-before-object peel=peel | O2 [ the=DEFINITE ] potatoes=potato ?
      clauses: 2=main
      also: would you rather peel the potatoes or chop the onions?
      not: chop > to chop / chopping / chopped @plain-verb-with(would_rather)
    preferring-an-action.3:
      say: S many=many employees=employee | V prefer=prefer@preference-with(prefer) | Vb working=work+GERUND | P at=at home=home | L2 to=to>than@fixed-pair(prefer,to) | V2 commuting=commute+GERUND | T2 every=every day=day .
      also: many employees prefer working from home to commuting every day.
      not: to commuting > than commuting / that commuting / from commuting @fixed-pair(prefer,to)
    preferring-an-action.4:
      say: S we=we | V would=CONDITIONAL rather=prefer:would_rather@preference-with(would_rather) | Vb lose=lose | O money=money | L2 than=than | V2 deceive=deceive | O2 [ our=our ] clients=client .
      also:
        - rather than deceive our clients, we would lose money.
        - we would lose money rather than deceive our clients.
      not: than > that / as / from @fixed-pair(rather,than)
    preferring-an-action.5:
      say: S Sara=sara | V prefers=prefer@preference-with(prefers) | Vb solving=solve+GERUND | O problems=problem | L2 to=to>than@fixed-pair(prefer,to) | V2 complaining=complain+GERUND | O2 [ about=about them=they ] .
      not: to complaining > than complaining / that complaining @fixed-pair(prefer,to) / to complains @verb-form-after(to,GERUND)
    story.1:
      say: S a=INDEFINITE prestigious=prestigious hospital=hospital in=in Canada=canada | V offers=offer | R Sara=sara | O a=INDEFINITE well-paid=well-paid job=job | M as=as its=its director=director .
    story.2:
      say: L2 instead_of=instead-of@instead-with(instead_of) | V2 celebrating=celebrate+GERUND , | S she=she | V sweeps=sweep | O the=DEFINITE terrace=terrace | L3 without=without@without-doing-with(without) | V3 saying=say+GERUND | O3 a=INDEFINITE word=word .
    story.3:
      say: X@comment-first frankly=frankly , | S I=i | V would=CONDITIONAL rather=prefer:would_rather@preference-with(would_rather) | Vb treat=treat-medically | O patients=patient | L2 than=than | V2 sit=sit | P2 in=in meetings=meeting | T2 all=all day=day .
    story.4:
      say: L then=then | V let's=we+IMPERATIVE stay=stay | P in=in the=DEFINITE town=town | P2@relative-word-first where=where-link | S2 you=you | V2 are=be | C2 happy=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V is=be | C relieved=relieved , | L2 and=and | S2 Omar=omar | V2 confesses=confess | L3 that=that-clause | S3 he=he | V3 has=PERFECT lost=lose+PARTICIPLE | O3 their=their passports=passport | X3@particle-last(anyway) anyway=anyway .
      clauses: 2=main 3=O2
  questions:
    - Why does Sara not want the job? | She prefers treating patients. | The salary is low. | Canada is too cold.
    - What does Omar confess? | He has lost the passports. | He has bought the tickets. | He is afraid of flying.

in-a-meeting:
  title: In a meeting
  patterns:
    said-or-believed:
      name: What is said or believed
      shape:
        - S is said to V
        - it is believed that S V
      notes: hearsay-with(is_said) verb-form-after(is_said,INFINITIVE)
      forms:
        - say → is said to
        - expect → is expected to
        - believe → it is believed that
    recommending-and-insisting:
      name: Recommending and insisting
      shape:
        - S recommend that S V
        - S insist that S be C
      notes: demand-takes-form(SUBJUNCTIVE) that-clause-with(that)
      forms:
        - he is → that he be
        - she makes → that she make
  sentences:
    said-or-believed.1:
      say: S the=DEFINITE new=new director=director | V is=PASSIVE said=say+PARTICIPLE@hearsay-with(is_said) | Vb to=INFINITIVE be=be | C very=very demanding=demanding .
      not: to be > be / being / to is @verb-form-after(is_said,INFINITIVE)
    said-or-believed.2:
      say: S [ our=our ] profits=profit | V are=PASSIVE expected=expect+PARTICIPLE@hearsay-with(are_expected) | Vb to=INFINITIVE rise=rise | M significantly=significantly | T next=next year=year .
      also:
        - T S V Vb M
        - our profits are expected to significantly rise next year.
        - S T V Vb M
        - next year our profits are expected to significantly rise.
      not: to rise > rise / rising / to rising @verb-form-after(are_expected,INFINITIVE)
    said-or-believed.3:
      say: S@placeholder-subject(it) it=PLACEHOLDER | V is=PASSIVE believed=believe+PARTICIPLE@hearsay-with(is_believed) | L2 [ that=that-clause ] | S2 a=INDEFINITE faulty=faulty cable=cable | V2 caused=cause+PAST | O2 the=DEFINITE fire=fire-blaze .
      clauses: 2=S
      also:
        - a faulty cable, it is believed, caused the fire.
        - a faulty cable caused the fire, it is believed.
      not: it is believed > is believed @word-needed(it) / it is believe / it is believing @form-needed(PARTICIPLE)
    said-or-believed.4:
      say: S the=DEFINITE two=two corporations=corporation | V are=PASSIVE reported=report-verb+PARTICIPLE@hearsay-with(are_reported) | Vb to=INFINITIVE be=PROGRESSIVE planning=plan-verb | O a=INDEFINITE merger=merger .
      also: two corporations are reported to be planning a merger.
      not: to be planning > to planning @word-needed(be) / be planning @word-needed(to) / that planning @verb-form-after(are_reported,INFINITIVE)
    said-or-believed.5:
      say: S@placeholder-subject(it) it=PLACEHOLDER | V is=PASSIVE estimated=estimate+PARTICIPLE@hearsay-with(is_estimated) | L2 [ that=that-clause ] | S2 the=DEFINITE project=project | V2 will=FUTURE take=take-time | O2 a=INDEFINITE decade=decade .
      clauses: 2=S
      also:
        - the project, it is estimated, will take a decade.
        - the project will take a decade, it is estimated.
      not: it is estimated > is estimated @word-needed(it) / it is estimate / it is estimates @form-needed(PARTICIPLE)
    recommending-and-insisting.1:
      say: S I=i | V recommend=recommend | L2 [ that=that-clause ] | S2 you=you | V2 make=make+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 a=INDEFINITE backup=backup of=of your=your data=data .
      clauses: 2=O
      also: I recommend that you make a data backup.
      not: make > to make / makes / to makes @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S Ms._Novak=ms-novak | V insists=insist | L2 [ that=that-clause ] | S2 every=every employee=employee | V2 be=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 punctual=punctual .
      clauses: 2=O
      not: be > to be / being / are @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.3:
      say: S I=i | V suggest=suggest | L2 [ that=that-clause ] | S2 we=we | V2 postpone=postpone+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 the=DEFINITE advertising=advertising campaign=campaign | T2 until=until spring=spring .
      clauses: 2=O
      not: we postpone > we to postpone / we postpones @demand-takes-form(SUBJUNCTIVE) / us postpone @word-for-this-sense(we,us)
    recommending-and-insisting.4:
      say: S [ the=DEFINITE ] workers=worker | V demanded=demand+PAST | L2 [ that=that-clause ] | S2 the=DEFINITE company=company | V2 raise=raise+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 [ their=their ] wages=wage .
      clauses: 2=O
      not: raise > to raise / raising / to raising @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: V do=AUXILIARY | S you=you | Vb recommend=recommend | L2 [ that=that-clause ] | S2 I=i | V2 look_for=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 another=other supplier=supplier ?
      clauses: 2=O
      not: I look_for > I to look_for / me to look_for / I am look_for @demand-takes-form(SUBJUNCTIVE)
    story.1:
      say: S the=DEFINITE new=new client=client , | X@aside-after-phrase a=INDEFINITE wealthy=wealthy banker=banker , | V is=PASSIVE said=say+PARTICIPLE@hearsay-with(is_said) | Vb to=INFINITIVE hate=hate | Vc waiting=wait+GERUND .
    story.2:
      say: S I=i | V insist=insist | L2 that=that-clause | S2 you=you | V2 be=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | P2 here=here | T2 at=at precisely=precisely nine=nine o'clock=oclock | T2b tomorrow=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V arrives=arrive | T twenty=twenty minutes=minute late=late-adv | L2 and=and | M2@adverb-before-verb nervously=nervously | V2 enters=enter | O2 an=INDEFINITE empty=empty conference_room=conference-room .
      clauses: 2=main
    story.4:
      say: V have=PERFECT | S we=we | Vb lost=lose+PARTICIPLE | O the=DEFINITE client=client | M because_of=because-of me=i ?
    story.5:
      say: S he=he | V is=PASSIVE expected=expect+PARTICIPLE | T at=at ten=ten , | L2 but=but | S2 I=i | V2 said=say+PAST | O2 nine=nine | L3 because=because | S3 I=i | V3 know=know | O3 you=you | M3 well=well .
      clauses: 2=main 3=under-2
  questions:
    - How late is Mia? | Twenty minutes. | Five minutes. | An hour.
    - Why is the client not there? | The meeting starts later. | He has already left. | He missed his train.

two-sides:
  title: Two sides
  patterns:
    contrasting-facts:
      name: Contrasting two facts
      shape:
        - S V , whereas S V
        - whereas S V , S V
      notes: whereas-with(whereas) parallel-halves
    despite-obstacles:
      name: What holds true despite an obstacle
      shape:
        - despite … , S V
        - S V even if S V
      notes: despite-with(despite) even-if-with(even_if)
      forms:
        - despite the rain
        - even if it rains
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V is=be | C an=INDEFINITE optimist=optimist , | L2 whereas=whereas@whereas-with(whereas) | S2 his=his wife=wife | V2 is=be | C2 a=INDEFINITE pessimist=pessimist .
      also:
        - L2 S2 V2 C2 , S V C
        - whereas Omar is an optimist, his wife is a pessimist.
        - his wife is a pessimist, whereas Omar is an optimist.
      not: whereas > whereas that @word-not-needed(that) / despite @word-for-this-sense(whereas,despite) / during @word-for-this-sense(whereas,during)
    contrasting-facts.2:
      say: S I=i | V like=like | O contemporary=contemporary architecture=architecture , | L2 whereas=whereas@whereas-with(whereas) | S2 my=my older_brother=older-brother | V2 prefers=prefer | O2 medieval=medieval castles=castle .
      also:
        - L2 S2 V2 O2 , S V O
        - whereas I like contemporary architecture, my older brother prefers medieval castles.
        - my older brother prefers medieval castles, whereas I like contemporary architecture.
      not: whereas > unlike @word-for-this-sense(whereas,unlike) / despite @word-for-this-sense(whereas,despite) / whereas of @word-not-needed(of)
    contrasting-facts.3:
      say: S the=DEFINITE urban=urban population=population | V is=PROGRESSIVE growing=grow , | L2 whereas=whereas@whereas-with(whereas) | S2 the=DEFINITE rural=rural population=population | V2 is=PROGRESSIVE shrinking=shrink .
      also:
        - L2 S2 V2 , S V
        - whereas the urban population is growing, the rural population is shrinking.
        - the rural population is shrinking, whereas the urban population is growing.
      not: whereas > during @word-for-this-sense(whereas,during) / despite @word-for-this-sense(whereas,despite) / whereas that @word-not-needed(that)
    contrasting-facts.4:
      say: S you=you | V have=have | O a=INDEFINITE fixed=fixed salary=salary , | L2 whereas=whereas@whereas-with(whereas) | S2 my=my income=income | V2 changes=change-intransitive | T2 every=every month=month .
      also:
        - L2 (S2-V2 T2) , S V O
        - S V O , L2 T2 S2 V2
        - whereas you have a fixed salary, my income changes every month.
        - my income changes every month, whereas you have a fixed salary.
      not: whereas > unlike @word-for-this-sense(whereas,unlike) / whereas that @word-not-needed(that) / despite @word-for-this-sense(whereas,despite)
    contrasting-facts.5:
      say: S owls=owl | T@frequency-before-verb usually=usually | V hunt=hunt | Tb at=at night=night , | L2 whereas=whereas@whereas-with(whereas) | S2 eagles=eagle | V2 hunt=hunt | T2 in=in [ the=DEFINITE ] daytime=daytime .
      also:
        - L2 S2 V2 T2 , S T V Tb
        - T S V Tb , L2 S2 V2 T2
        - whereas owls usually hunt at night, eagles hunt in the daytime.
        - eagles hunt in the daytime, whereas owls usually hunt at night.
        - L2 S2 V2 T2 , T S V Tb
        - S V T Tb , L2 S2 V2 T2
    despite-obstacles.1:
      say: M despite=despite@despite-with(despite) [ the=DEFINITE ] heavy=heavy-intense rain=rain , | S she=she | V finished=finish+PAST | O her=her first=first marathon=marathon .
      also: S V O M
      not: despite > despite of @word-not-needed(of) / although @word-for-this-sense(despite,although) / even_if @word-for-this-sense(despite,even_if)
    despite-obstacles.2:
      say: S I=i | V will=FUTURE keep=continue:keep | Vb writing=write+GERUND | L2 even_if=even-if@even-if-with(even_if) | S2 nobody=nobody | V2 publishes=publish@present-for-future | O2 my=my novel=novel .
      also: L2 S2 V2 O2 , S V Vb
      not: even_if > despite @word-for-this-sense(even_if,despite) / even @fixed-expression(even_if) / even_if that @word-not-needed(that)
    despite-obstacles.3:
      say: M despite=despite@despite-with(despite) his=his modest=modest-small pension=pension , | S he=he | T@frequency-before-verb always=always | V helps=help | O [ his=his ] neighbors=neighbor | Mb generously=generously .
      also:
        - S T (V-O Mb) M
        - M , S T Mb V O
      not: despite > although @word-for-this-sense(despite,although) / despite of @word-not-needed(of) / despite that @word-not-needed(that)
    despite-obstacles.4:
      say: S you=you-plural | V must=must obey=obey | O [ the=DEFINITE ] rules=rule | L2 even_if=even-if@even-if-with(even_if) | S2 they=they | V2 seem=seem | C2 absurd=absurd .
      also:
        - L2 S2 V2 C2 , S V O
        - even if the rules seem absurd, you must obey.
        - you must obey even if the rules seem absurd.
      not: even_if > even @fixed-expression(even_if) / despite / despite of @word-for-this-sense(even_if,despite)
    despite-obstacles.5:
      say: M despite=despite@despite-with(despite) several=several setbacks=setback , | S we=we | V are=be | T@frequency-after-verb [ still=still ] | C optimistic=optimistic | Mb about=about the=DEFINITE outcome=outcome .
      also:
        - S (V T) C Mb M
        - M , S T V C Mb
        - S V , M , T C Mb
      not: despite > despite of @word-not-needed(of) / although @word-for-this-sense(despite,although) / whereas @word-for-this-sense(despite,whereas)
    story.1:
      say: S Nina=nina | V wants=want | Vb to=INFINITIVE watch=watch | O the=DEFINITE stars=star , | L2 whereas=whereas@whereas-with(whereas) | S2 Leo=leo | V2 wants=want | V2b to=INFINITIVE stay=stay | P2 by=next-to:by the=DEFINITE fireplace=fireplace .
    story.2:
      say: S I=i | V am=PROGRESSIVE going=go | P up=up the=DEFINITE hill=hill | L2 even_if=even-if@even-if-with(even_if) | S2 I=i | V2 have_to=must:have_to go=go | M2 alone=alone .
    story.3:
      say: M despite=despite@despite-with(despite) the=DEFINITE icy=icy wind=wind , | S Leo=leo | V carries=carry | O her=her telescope=telescope | L2 and=and | V2 grumbles=grumble | T2 constantly=constantly .
      clauses: 2=main
    story.4:
      say: P at=at the=DEFINITE top=top , | S he=he | V looks=look | Pb through=through the=DEFINITE telescope=telescope | L2 and=and | V2 gasps=gasp | M2 in=in amazement=amazement .
      clauses: 2=main
    story.5:
      say: T two=two hours=hour later=later , | S Nina=nina | M@adverb-before-verb desperately=desperately | V wants=want | Vb to=INFINITIVE go=go | P home=home , | L2 whereas=whereas@whereas-with(whereas) | S2 Leo=leo | V2 refuses=refuse | V2b to=INFINITIVE leave=leave .
  questions:
    - What does Leo do on the way up? | He carries the telescope. | He sings a song. | He takes photographs.
    - Who wants to go home in the end? | Nina. | Leo. | Both of them.
