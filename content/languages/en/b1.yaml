people-and-things:
  title: People and things
  patterns:
    one-who-does:
      name: Describing by what someone or something does
      shape:
        - S V O who V …
        - S who V … V …
        - … that V …
      notes: relative-after-noun relative-with(who) relative-with(that)
      forms:
        - a mechanic → a mechanic who repairs
        - the ferry → the ferry that goes
    thing-acted-on:
      name: Describing something by what is done to it
      shape:
        - S that S V V C
        - S V O that S V
      notes: relative-after-noun relative-with(that) relative-word-first
      forms: Tom baked the pie → the pie that Tom baked
  sentences:
    one-who-does.1:
      say: S I=i | V know=know-person | O a=INDEFINITE mechanic=mechanic | S2@relative-word-first who=RELATIVE@relative-with(who) | V2 repairs=repair | O2 old=old motorcycles=motorcycle .
      clauses: 2=in-O
      not: who repairs > which repairs @word-for-this-sense(who,which) / who he repairs @word-not-needed(he) / who repair @verb-agrees
    one-who-does.2:
      say: S the=DEFINITE woman=woman | S2@relative-word-first who=RELATIVE@relative-with(who) | V2 lives=live | P2 upstairs=upstairs | V is=be | C an=INDEFINITE architect=architect .
      clauses: 2=in-S
      also: the woman upstairs is an architect.
      not: who lives > lives @word-needed(who) / who she lives @word-not-needed(she) / who live @verb-agrees
    one-who-does.3:
      say: V is=be | S this=this | C the=DEFINITE ferry=ferry | S2@relative-word-first that=RELATIVE@relative-with(that) | V2 goes=go | P2 to=to the=DEFINITE island=island ?
      clauses: 2=in-C
      also:
        - is this the ferry to the island?
        - is this the island ferry?
      not: that goes > who goes @word-for-this-sense(that,who) / what goes @word-for-this-sense(that,what) / that it goes @word-not-needed(it)
    one-who-does.4:
      say: S we=we | V need=need | O volunteers=volunteer | S2@relative-word-first who=RELATIVE@relative-with(who) | V2 speak=speak | O2 two=two languages=language | M2 fluently=fluently .
      clauses: 2=in-O
      also: S V O S2 M2 V2 O2
      not: who speak > who speaks @verb-agrees / who they speak @word-not-needed(they) / speak @word-needed(who)
    one-who-does.5:
      say: S my=my neighbors=neighbor | V have=have | O a=INDEFINITE puppy=puppy | S2@relative-word-first that=RELATIVE@relative-with(that) | V2 barks=bark | T2 all=all night=night .
      clauses: 2=in-O
      not: that barks > what barks @word-for-this-sense(that,what) / that it barks @word-not-needed(it) / that bark @verb-agrees
    thing-acted-on.1:
      say: S the=DEFINITE pie=pie | O2@relative-word-first [ that=RELATIVE@relative-with(that) ] | S2 Tom=tom | V2 baked=bake+PAST | V is=be | C delicious=delicious .
      clauses: 2=in-S
      not: that Tom baked > that Tom baked it @word-not-needed(it) / what Tom baked @word-for-this-sense(that,what) / Tom that baked @relative-word-first
    thing-acted-on.2:
      say: S I=i | V can't=can+not open=open | O the=DEFINITE document=document | O2@relative-word-first [ that=RELATIVE@relative-with(that) ] | S2 you=you | V2 sent=send+PAST .
      clauses: 2=in-O
      not: that you sent > that you sent it @word-not-needed(it) / what you sent @word-for-this-sense(that,what) / who you sent @word-for-this-sense(that,who)
    thing-acted-on.3:
      say: S Sara=sara | V is=PROGRESSIVE wearing=wear | O the=DEFINITE necklace=necklace | O2@relative-word-first [ that=RELATIVE@relative-with(that) ] | S2 Omar=omar | V2 gave=give+PAST | R2@receiver-after-verb her=she .
      clauses: 2=in-O
      not: that Omar gave her > that Omar gave her it @word-not-needed(it) / what Omar gave her @word-for-this-sense(that,what) / that Omar her gave @receiver-after-verb
    thing-acted-on.4:
      say: S the=DEFINITE accountant=accountant | O2@relative-word-first [ that=RELATIVE@relative-with(that) ] | S2 we=we | V2 hired=hire+PAST | V is=be | C very=very reliable=reliable .
      clauses: 2=in-S
      not: that we hired > that we hired him @word-not-needed(him) / what we hired @word-for-this-sense(that,what) / we that hired @relative-word-first
    thing-acted-on.5:
      say: P where=where | V are=be | S the=DEFINITE souvenirs=souvenir | O2@relative-word-first [ that=RELATIVE@relative-with(that) ] | S2 you=you | V2 bought=buy+PAST ?
      clauses: 2=in-S
      not: that you bought > that you bought them @word-not-needed(them) / what you bought @word-for-this-sense(that,what) / you that bought @relative-word-first
    story.1:
      say: S Mia=mia | V can't=can+not find=find | O the=DEFINITE gloves=glove | O2@relative-word-first that=RELATIVE | S2 she=she | V2 knitted=knit+PAST | T2 last=last-previous winter=winter .
      clauses: 2=in-O
    story.2:
      say: S she=she | V asks=ask | O Mr._Silva=mr-silva , | X@aside-after-phrase the=DEFINITE neighbor=neighbor | S2@relative-word-first who=RELATIVE | V2 notices=notice | O2 everything=everything .
      clauses: 2=in-X
    story.3:
      say: S I=i | V know=know-person | O a=INDEFINITE thief=thief | S2@relative-word-first who=RELATIVE | V2 steals=steal | O2 soft=soft , warm=warm things=thing .
      clauses: 2=in-O
    story.4:
      say: P in=in his=his basement=basement , | S three=three tiny=tiny kittens=kitten | V are=PROGRESSIVE sleeping=sleep | Pb on=on the=DEFINITE gloves=glove .
    story.5:
      say: S Mia=mia | V forgives=forgive | O their=their mother=mother | L2 and=and | V2 brings=bring | R2 her=she | O2 a=INDEFINITE scarf=scarf | X2@particle-last(too) too=also .
      clauses: 2=main
  questions:
    - Where are the gloves? | In a basement. | In a garden. | Under a bed.
    - What does Mia bring the mother cat? | A scarf. | Some milk. | A pillow.

arrangements:
  title: Arrangements
  patterns:
    real-condition:
      name: Saying what happens on a condition
      shape:
        - if S V , S will V
        - S will V if S V
      notes: condition-with(if) present-for-future
      forms: it will rain → if it rains
    exception-or-requirement:
      name: Naming the one exception or requirement
      shape:
        - S V unless S V
        - S V as long as S V
      notes: unless-with(unless) as-long-as-with(as_long_as) present-for-future
  sentences:
    real-condition.1:
      say: L2 if=if@condition-with(if) | S2@placeholder-subject(it) it=PLACEHOLDER | V2 rains=rain-verb@present-for-future | T2 tomorrow=tomorrow , | S we=we | V [ will=FUTURE ] cancel=cancel | O the=DEFINITE picnic=picnic .
      also:
        - S V O L2 S2 V2 T2
        - T2 , L2 S2 V2 , S V O
        - (S V O T2 / T2 S V O) L2 S2 V2
        - L2 S2 V2 , S V O T2
      not: rains > will rain @present-for-future / rain @verb-agrees / raining @form-needed(PRESENT)
    real-condition.2:
      say: L2 if=if@condition-with(if) | S2 you=you | V2 register=register | T2 today=today , | S you=you | V [ will=FUTURE ] get=get | O a=INDEFINITE discount=discount .
      also:
        - S V O L2 S2 V2 T2
        - T2 , L2 S2 V2 , S V O
      not: register > will register @present-for-future / registers @verb-agrees / registering @form-needed(PRESENT)
    real-condition.3:
      say: V call=call+IMPERATIVE | O [ me=i ] | T immediately=immediately | L2 if=if@condition-with(if) | S2 the=DEFINITE pain=pain | V2 gets=become:get@present-for-future | C2 worse=bad+COMPARATIVE .
      also:
        - L2 S2 V2 C2 , (V O T / T V O)
        - T V O L2 S2 V2 C2
      not: gets > will get @present-for-future / get @verb-agrees / getting @form-needed(PRESENT)
    real-condition.4:
      say: L2 if=if@condition-with(if) | S2 Leo=leo | V2 gets=get@present-for-future | O2 his=his visa=visa , | S he=he | V will=FUTURE fly=fly | P to=to India=india .
      also:
        - Leo will fly to India if he gets his visa.
        - if he gets his visa, Leo will fly to India.
      not: gets > will get @present-for-future / get @verb-agrees / getting @form-needed(PRESENT)
    real-condition.5:
      say: V can=can | S I=i | Vb get=get | O a=INDEFINITE refund=refund | L2 if=if@condition-with(if) | S2 the=DEFINITE sandals=sandal | V2 don't=AUXILIARY+not fit=fit ?
      also: L2 S2 V2 , V S Vb O
      not: the sandals don't > don't the sandals @subject-before-verb / the sandals doesn't @verb-agrees / the sandals not @helper-carries-tense(do)
    exception-or-requirement.1:
      say: S I=i | V won't=FUTURE+not call=call | O [ you=you ] | L2 unless=unless@unless-with(unless) | S2 it=it | V2 is=be | C2 urgent=urgent .
      also: L2 S2 V2 C2 , S V O
      not: unless it is > unless is it @subject-before-verb / unless is @word-needed(it) / unless that it is @word-not-needed(that)
    exception-or-requirement.2:
      say: S you=you | V can=can>may-allowed borrow=borrow | O my=my van=van | L2 as_long_as=as-long-as@as-long-as-with(as_long_as) | S2 you=you | V2 drive=drive | M2 carefully=carefully .
      also: L2 S2 V2 M2 , S V O
      not: as_long_as you drive > as_long_as you driving @form-needed(PRESENT) / as_long_as that you drive @word-not-needed(that) / as_long_as drive you @subject-before-verb
    exception-or-requirement.3:
      say: S we=we | V won't=FUTURE+not get=get | O a=INDEFINITE table=table | L2 unless=unless@unless-with(unless) | S2 we=we | V2 have=have | O2 a=INDEFINITE reservation=reservation .
      also:
        - L2 S2 V2 O2 , S V O
        - we don't get a table unless we have a reservation.
      not: we have > we will have @present-for-future / we don't have @single-negative(unless) / we having @form-needed(PRESENT)
    exception-or-requirement.4:
      say: S any=any hostel=hostel | V is=be | C fine=fine-acceptable | L2 as_long_as=as-long-as@as-long-as-with(as_long_as) | S2 it=it | V2 is=be | C2 clean=clean .
      also:
        - L2 S2 V2 C2 , S V C
        - S , L2 S2 V2 C2 , V C
      not: it is clean > is clean @word-needed(it) / is it clean @subject-before-verb / it clean @word-needed(is)
    exception-or-requirement.5:
      say: S the=DEFINITE orchestra=orchestra | V will=FUTURE play=play-music | P outdoors=outdoors | L2 unless=unless@unless-with(unless) | X2@placeholder-subject(there) there=PLACEHOLDER | V2 is=be>exist@present-for-future | S2@existing-thing-after-verb a=INDEFINITE storm=storm .
      also:
        - L2 X2 V2 S2 , S V P
        - S , L2 X2 V2 S2 , V P
      not: there is > there isn't @single-negative(unless) / is @word-needed(there) / there are @verb-agrees
    story.1:
      say: L2 if=if | S2 you=you | V2 babysit=babysit | T2 on=on Saturday=saturday , | S I=i | V will=FUTURE cook=cook | R you=you | O dinner=dinner .
    story.2:
      say: S Nina=nina | V hesitates=hesitate | L2 because=because | S2 she=she | T2@frequency-before-verb still=still | V2 remembers=remember | O2 his=his horrible=horrible cabbage=cabbage soup=soup .
    story.3:
      say: S Sara=sara and=and I=i | V will=FUTURE miss=miss-event | O the=DEFINITE jazz=jazz concert=concert | L2 unless=unless | S2 you=you | V2 help=help .
    story.4:
      say: S I=i | V will=FUTURE come=come | L2 as_long_as=as-long-as | S2 you=you | V2 promise=promise | V2b not=not to=INFINITIVE cook=cook !
    story.5:
      say: T on=on Saturday=saturday | S Omar=omar | V orders=order | O pizza=pizza , | L2 and=and | S2 his=his daughter=daughter | V2 thanks=thank | O2 Nina=nina | M2 warmly=warmly .
      clauses: 2=main
  questions:
    - Where do Omar and Sara want to go? | To a concert. | To a wedding. | To a restaurant.
    - What must Omar promise? | Not to cook. | Not to be late. | Not to sing.

what-happened:
  title: What happened
  patterns:
    background-and-event:
      name: Saying what was going on when something happened
      shape:
        - S was V+ing when S V+ed
        - while S was V+ing , S V+ed
      notes: background-and-event(was_ironing,rang) when-with(when)
      forms:
        - I iron → I was ironing
        - we cross → we were crossing
    before-after-doing:
      name: Putting one action before or after another
      shape:
        - V … before S V
        - after V+ing , S V
        - S V before V+ing
      notes: before-with(before) after-with(after)
      forms:
        - before they sign → before signing
        - after she unpacks → after unpacking
  sentences:
    background-and-event.1:
      say: S I=i | V was=PROGRESSIVE+PAST@background-and-event(was_ironing,rang) ironing=iron-verb | O a=INDEFINITE shirt=shirt | L2 when=when-link | S2 the=DEFINITE phone=phone | V2 rang=ring-verb+PAST .
      also:
        - L2 S2 V2 , S V O
        - the phone rang when I was ironing a shirt.
        - when I was ironing a shirt, the phone rang.
      not: was ironing > am ironing @tense-matches-time / were ironing @verb-agrees / ironing @word-needed(was)
    background-and-event.2:
      say: S Nina=nina | V hurt=hurt-injure+PAST | O her=her wrist=wrist | L2 while=while | S2 she=she | V2 was=PROGRESSIVE+PAST playing=play@background-and-event(was_playing,hurt) | O2 tennis=tennis .
      also:
        - L2 S2 V2 O2 , S V O
        - while Nina was playing tennis, she hurt her wrist.
        - Nina hurt her wrist while playing tennis.
        - while playing tennis, Nina hurt her wrist.
        - Nina, while playing tennis, hurt her wrist.
      not: she was playing > she is playing @tense-matches-time / she playing @word-needed(was) / she was play @form-needed(PROGRESSIVE)
    background-and-event.3:
      say: S we=we | V were=PROGRESSIVE+PAST@background-and-event(were_crossing,stopped) crossing=cross | O the=DEFINITE bridge=bridge | L2 when=when-link | S2 the=DEFINITE engine=engine | V2 stopped=stop+PAST .
      also:
        - L2 S2 V2 , S V O
        - the engine stopped when we were crossing the bridge.
        - when we were crossing the bridge, the engine stopped.
      not: were crossing > was crossing @verb-agrees / are crossing @tense-matches-time / were cross @form-needed(PROGRESSIVE)
    background-and-event.4:
      say: L2 while=while | S2 everyone=everyone | V2 was=PROGRESSIVE+PAST@background-and-event(was_sleeping,entered) sleeping=sleep , | S a=INDEFINITE burglar=burglar | V entered=enter+PAST | O the=DEFINITE house=house .
      also: S V O L2 S2 V2
      not: was sleeping > were sleeping @verb-agrees / is sleeping @tense-matches-time / was sleep @form-needed(PROGRESSIVE)
    background-and-event.5:
      say: O what=what | V were=PROGRESSIVE+PAST@background-and-event(were_doing,heard) | S you=you | Vb doing=do | L2 when=when-link | S2 you=you | V2 heard=hear+PAST | O2 the=DEFINITE explosion=explosion ?
      also: L2 S2 V2 O2 , O V S Vb
      not: were you doing > you were doing @subject-after-verb-in-question / was you doing @verb-agrees / were you do @form-needed(PROGRESSIVE)
    before-after-doing.1:
      say: V wash=wash+IMPERATIVE | O your=your hands=hand | L2 before=before@before-with(before) | S2 you=you | V2 touch=touch | O2 the=DEFINITE wound=wound .
      also: L2 S2 V2 O2 , V O
      not: you touch > you will touch @present-for-future / you to touch @word-not-needed(to) / touch you @subject-before-verb
    before-after-doing.2:
      say: L2 after=after@after-with(after) | V2 unpacking=unpack+GERUND@shared-subject | O2 [ her=her suitcase=suitcase ] , | S Mia=mia | V took=take+PAST | O a=INDEFINITE short=short nap=nap .
      also:
        - S V O L2 V2 O2
        - S , L2 V2 O2 , V O
      not: unpacking > unpack / to unpack / unpacks @verb-form-after(after,GERUND)
    before-after-doing.3:
      say: S I=i | T@frequency-before-verb always=always | V check=check | O the=DEFINITE forecast=forecast | L2 before=before@before-with(before) | V2 going=go+GERUND@shared-subject | V2b fishing=fish-verb+GERUND .
      also:
        - L2 V2 V2b , S T V O
        - I always check the forecast before fishing.
        - before fishing, I always check the forecast.
      not: going > go / to go / gone @verb-form-after(before,GERUND)
    before-after-doing.4:
      say: L2 after=after@after-with(after) | S2 the=DEFINITE butter=butter | V2 melts=melt@present-for-future , | V add=add+IMPERATIVE | O [ the=DEFINITE ] other=other ingredients=ingredient .
      also: V O L2 S2 V2
      not: melts > will melt @present-for-future / melt @verb-agrees / to melt @form-needed(PRESENT)
    before-after-doing.5:
      say: S they=they | V discussed=discuss+PAST | O the=DEFINITE agreement=agreement | L2 before=before@before-with(before) | V2 signing=sign+GERUND@shared-subject | O2 it=it .
      also:
        - L2 V2 O2 , S V O
        - before signing the agreement, they discussed it.
        - they discussed the agreement before signing.
        - before signing, they discussed the agreement.
      not: signing > sign / to sign / signs @verb-form-after(before,GERUND)
    story.1:
      say: S Leo=leo | V was=PROGRESSIVE+PAST waiting=wait | P at=at the=DEFINITE airport=airport | M with=with Mia=mia | L2 when=when-link | S2 he=he | V2 noticed=notice+PAST | O2 a=INDEFINITE problem=problem .
    story.2:
      say: L2 before=before | V2 leaving=leave+GERUND | O2 home=home , | S I=i | V put=put+PAST | O my=my passport=passport | P in=in a=INDEFINITE safe=safe place=place , | L3 but=but | P3 where=where ?
      clauses: 3=main
    story.3:
      say: L2 after=after | V2 searching=search-through+GERUND | O2 all=all his=his luggage=luggage , | S Mia=mia | V sighed=sigh+PAST | L3 and=and | V3 sat_down=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V was=PROGRESSIVE+PAST calling=call | O a=INDEFINITE taxi=taxi | L2 when=when-link | S2 she=she | M2@adverb-before-verb suddenly=suddenly | V2 giggled=giggle+PAST .
    story.5:
      say: O what=what | V are=PROGRESSIVE | S you=you | Vb holding=hold | P in=in your=your other=other hand=hand ?
  questions:
    - Where was the passport? | In Leo's hand. | In Leo's luggage. | At Leo's home.
    - What was Leo doing when Mia giggled? | Calling a taxi. | Buying a ticket. | Opening a suitcase.

goals:
  title: Goals
  patterns:
    own-purpose:
      name: Saying what you do something for
      shape:
        - S V … to V
        - S V … in order to V
      notes: purpose-with(to) plain-verb-with(to) shared-subject
      forms: open → to open → in order to open
    purpose-for-others:
      name: Doing something for someone else's sake
      shape:
        - V … so that S can V
        - S V+ed … so that S could V
      notes: purpose-for-other-with(so_that) tense-matches-time
      forms: can → could
  sentences:
    own-purpose.1:
      say: S Tom=tom | V is=PROGRESSIVE saving=save-money | O [ money=money ] | L2 to=so-that@purpose-with(to) | V2 open=open+INFINITIVE | O2 a=INDEFINITE restaurant=restaurant .
      also:
        - L2 V2 O2 , S V O
        - Tom is saving money for a restaurant.
      not: to open > for open @word-for-this-sense(to,for) / for to open @word-not-needed(for) / to opens @plain-verb-with(to)
    own-purpose.2:
      say: S I=i | V do=do | O yoga=yoga | L2 to=so-that@purpose-with(to) | V2 reduce=reduce+INFINITIVE | O2 stress=stress .
      also: L2 V2 O2 , S V O
      not: to reduce > for reduce @word-for-this-sense(to,for) / reduce @word-needed(to) / to reduces @plain-verb-with(to)
    own-purpose.3:
      say: S Nina=nina | V is=PROGRESSIVE studying=study | M hard=hard-adv | L2 [ in_order=so-that+PART ] to=so-that@purpose-with(in_order_to) | V2 get=get+INFINITIVE | O2 a=INDEFINITE scholarship=scholarship .
      also: L2 V2 O2 , S V M
      not: to get > get @word-needed(to) / to gets / to getting @plain-verb-with(to)
    own-purpose.4:
      say: S we=we | V climbed=climb+PAST | O the=DEFINITE hill=hill | L2 to=so-that@purpose-with(to) | V2 watch=watch+INFINITIVE | O2 the=DEFINITE sunrise=sunrise .
      also:
        - L2 V2 O2 , S V O
        - we climbed the hill for the sunrise.
      not: to watch > to watched @plain-verb-with(to) / for watch @word-for-this-sense(to,for) / watch @word-needed(to)
    own-purpose.5:
      say: V press=press+IMPERATIVE | O the=DEFINITE green=green button=button | L2 to=so-that@purpose-with(to) | V2 confirm=confirm+INFINITIVE | O2 [ the=DEFINITE ] payment=payment .
      also: L2 V2 O2 , V O
      not: to confirm > for confirm @word-for-this-sense(to,for) / for to confirm @word-not-needed(for) / to confirmed @plain-verb-with(to)
    purpose-for-others.1:
      say: V speak=speak+IMPERATIVE | M slowly=slowly | L2 so=so-that@purpose-for-other-with(so_that) [ that=so-that+PART ] | S2 I=i | V2 can=can translate=translate | O2 everything=everything .
      also: L2 S2 V2 O2 , V M
      not: I can translate > can I translate @subject-before-verb / I can to translate @plain-verb-with(can) / me can translate @word-for-this-sense(I,me)
    purpose-for-others.2:
      say: S Omar=omar | V closed=close+PAST | O the=DEFINITE curtains=curtain | L2 so=so-that@purpose-for-other-with(so_that) [ that=so-that+PART ] | S2 Sara=sara | V2 could=can+PAST sleep=sleep .
      also: L2 S2 V2 , S V O
      not: Sara could sleep > Sara could slept / Sara could to sleep @plain-verb-with(could) / could Sara sleep @subject-before-verb
    purpose-for-others.3:
      say: S I=i | V will=FUTURE hold=hold | O the=DEFINITE ladder=ladder | L2 so=so-that@purpose-for-other-with(so_that) [ that=so-that+PART ] | S2 you=you | V2 don't=AUXILIARY+not fall=fall .
      also: L2 S2 V2 , S V O
      not: you don't fall > you no fall @helper-carries-tense(do) / don't you fall @subject-before-verb / you don't falling @plain-verb-with(don't)
    purpose-for-others.4:
      say: S we=we | V are=PROGRESSIVE whispering=whisper | L2 so=so-that@purpose-for-other-with(so_that) [ that=so-that+PART ] | S2 the=DEFINITE children=child | V2 won't=FUTURE+not hear=hear | O2 [ us=we ] .
      also: L2 S2 V2 O2 , S V
      not: the children won't hear > won't the children hear @subject-before-verb / the children won't to hear / the children won't hearing @plain-verb-with(won't)
    purpose-for-others.5:
      say: S she=she | V drew=draw+PAST | O a=INDEFINITE diagram=diagram | L2 so=so-that@purpose-for-other-with(so_that) [ that=so-that+PART ] | S2 everyone=everyone | V2 could=can+PAST understand=understand .
      also: L2 S2 V2 , S V O
      not: everyone could understand > everyone could understood / everyone could to understand @plain-verb-with(could) / could everyone understand @subject-before-verb
    story.1:
      say: S Tom=tom | V sells=sell | O his=his van=van | L2 to=so-that | V2 buy=buy+INFINITIVE | O2 equipment=equipment | M2 for=for his=his new=new restaurant=restaurant .
    story.2:
      say: T on=on the=DEFINITE first=first evening=evening , | X@placeholder-subject(there) there=PLACEHOLDER | V is=be>exist | S@existing-thing-after-verb no=none electricity=electricity | P in=in the=DEFINITE neighborhood=neighborhood .
    story.3:
      say: S Mr._Silva=mr-silva | V brings=bring | O candles=candle | L2 so_that=so-that | S2 Tom=tom | V2 can=can cook=cook .
    story.4:
      say: S the=DEFINITE only=only-adj bright=bright window=window on=on the=DEFINITE street=street | T@adverb-before-verb soon=soon | V attracts=attract | O a=INDEFINITE curious=curious crowd=crowd .
    story.5:
      say: T the=DEFINITE next=next evening=evening , | S Tom=tom | V turns_off=turn-off | O the=DEFINITE lights=light-lamp | M himself=self .
  questions:
    - What does Tom sell? | His van. | His stove. | His apartment.
    - What brings people to the restaurant? | The light in the window. | The smell of the food. | The low prices.

passing-it-on:
  title: Passing it on
  patterns:
    reporting-statements:
      name: Reporting what someone said
      shape:
        - S said that S V+ed
        - S told R that S V+ed
        - S says that S V
      notes: that-clause-with(that) reported-tense-shifts
      forms:
        - is → was
        - includes → included
        - will → would
    question-inside:
      name: Putting a question inside a sentence
      shape:
        - … know where S V
        - … ask whether S V
      notes: indirect-question-order indirect-question-with(whether)
      forms:
        - where is it? → … where it is
        - has it arrived? → … whether it has arrived
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V said=say+PAST | L2 [ that=that-clause@that-clause-with(that) ] | S2 she=she | V2 was=be+PAST@reported-tense-shifts | C2 exhausted=exhausted .
      clauses: 2=O
      also:
        - she was exhausted, Sara said.
        - Sara was exhausted, she said.
      not: said that she was > told that she was @word-for-this-sense(said,told) / said that was @word-needed(she) / said what she was @word-for-this-sense(that,what)
    reporting-statements.2:
      say: S the=DEFINITE landlord=landlord | V told=tell+PAST | R me=i | L2 [ that=that-clause@that-clause-with(that) ] | S2 [ the=DEFINITE ] rent=rent-noun | V2 included=include+PAST@reported-tense-shifts | O2 electricity=electricity .
      clauses: 2=O
      also: the rent included electricity, the landlord told me.
      not: told me > told to me @verb-takes-direct-object(told) / told @word-needed(me) / me told @receiver-after-verb
    reporting-statements.3:
      say: S Nina=nina | V says=say | L2 [ that=that-clause@that-clause-with(that) ] | S2 she=she | V2 is=be | C2 allergic=allergic | M2@detail-after-description to=to peanuts=peanut .
      clauses: 2=O
      also:
        - she is allergic to peanuts, Nina says.
        - Nina is allergic to peanuts, she says.
      not: says that she is > tells that she is @word-for-this-sense(says,tells) / says that is @word-needed(she) / says that is she @subject-before-verb
    reporting-statements.4:
      say: S you=you | V told=tell+PAST | R me=i | L2 [ that=that-clause@that-clause-with(that) ] | S2 the=DEFINITE sauce=sauce | V2 wasn't=be+PAST+not@reported-tense-shifts | C2 spicy=spicy !
      clauses: 2=O
      also: you said that the sauce wasn't spicy!
      not: told me > said me @word-for-this-sense(told,said) / told @word-needed(me) / me told @receiver-after-verb
    reporting-statements.5:
      say: S the=DEFINITE airline=airline | V announced=announce+PAST | L2 [ that=that-clause@that-clause-with(that) ] | S2 the=DEFINITE flight=flight | V2 would=FUTURE+PAST@reported-tense-shifts be=be | C2 late=late .
      clauses: 2=O
      also:
        - the flight would be late, the airline announced.
        - the airline announced that the flight was late.
      not: would be > would was / would to be @plain-verb-with(would) / would @word-needed(be)
    question-inside.1:
      say: V do=AUXILIARY | S you=you | Vb know=know | P2@opener-first(where) where=where@indirect-question-with(where) | S2 the=DEFINITE nearest=near-adj+SUPERLATIVE pharmacy=pharmacy | V2 is=be@indirect-question-order ?
      clauses: 2=O
      not: the nearest pharmacy is > is the nearest pharmacy @indirect-question-order / the nearest pharmacy @word-needed(is) / does the nearest pharmacy is @word-not-needed(does)
    question-inside.2:
      say: S Mia=mia | V asked=ask+PAST | L2 whether=whether@indirect-question-with(whether) | S2 [ the=DEFINITE ] delivery=delivery | V2 was=be+PAST@reported-tense-shifts | C2 free=free-of-charge .
      clauses: 2=O
      not: whether the delivery was > whether was the delivery @indirect-question-order / that the delivery was @word-for-this-sense(whether,that) / whether did the delivery was @word-not-needed(did)
    question-inside.3:
      say: S I=i | V can't=can+not remember=remember | O2@opener-first(how_much) how_much=how-much@indirect-question-with(how_much) | S2 [ the=DEFINITE ] insurance=insurance | V2 costs=cost@indirect-question-order .
      clauses: 2=O
      not: the insurance costs > costs the insurance @indirect-question-order / does the insurance costs @word-not-needed(does) / the insurance it costs @word-not-needed(it)
    question-inside.4:
      say: S the=DEFINITE professor=professor | V explained=explain+PAST | M2@opener-first(why) why=why@indirect-question-with(why) | S2 the=DEFINITE experiment=experiment | V2 failed=fail+PAST@indirect-question-order .
      clauses: 2=O
      not: the experiment failed > did the experiment fail / failed the experiment @indirect-question-order / the experiment it failed @word-not-needed(it)
    question-inside.5:
      say: V could=can+POLITE | S you=you | Vb check=check | L2 whether=whether@indirect-question-with(whether) | S2 my=my package=package | V2 has=PERFECT@indirect-question-order arrived=arrive ?
      clauses: 2=O
      also: could you check whether my package arrived?
      not: my package has arrived > has my package arrived / has arrived my package @indirect-question-order / my package has arrive @verb-form-after(has,PARTICIPLE)
    story.1:
      say: S Leo=leo | V tells=tell | R Tom=tom | L2 that=that-clause | S2 a=INDEFINITE famous=famous food=food critic=critic | V2 is=PROGRESSIVE coming=come | T2 tonight=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V doesn't=AUXILIARY+not know=know | C2@opener-first(who) who=who | S2 the=DEFINITE critic=critic | V2 is=be , | L3 so=so | S3 every=every guest=guest | V3 gets=get | O3 a=INDEFINITE free=free-of-charge dessert=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T at=at midnight=midnight , | S Leo=leo | V calls=call | L2 and=and | V2 asks=ask | L3 whether=whether | S3 the=DEFINITE evening=evening | V3 went=go+PAST | M3 well=well .
      clauses: 2=main 3=O2
    story.4:
      say: S everyone=everyone | V was=be+PAST | C delighted=delighted , | L2 but=but | S2 which=which guest=guest | V2 was=be+PAST | C2 the=DEFINITE critic=critic ?
      clauses: 2=main
    story.5:
      say: X@response-first sorry=sorry , | S I=i | V confused=confuse-mix-up+PAST | O the=DEFINITE dates=date , | L2 and=and | S2 the=DEFINITE critic=critic | V2 is=PROGRESSIVE coming=come | T2 tomorrow=tomorrow .
      clauses: 2=main
  questions:
    - What does Tom give every guest? | A dessert. | A coffee. | A discount.
    - Why does Leo apologize? | He was wrong about the day. | He forgot to pay. | He woke Tom up.

at-work:
  title: At work
  patterns:
    asking-someone-to:
      name: Asking or telling someone to do something
      shape:
        - S V O to V
        - S V O not to V
      notes: ask-someone-with(to) verb-takes-direct-object(ask) plain-verb-with(to)
      forms:
        - prepare it → asked Mia to prepare it
        - don't interrupt → told them not to interrupt
    how-long-since:
      name: Saying how long and since when
      shape:
        - S have V+ed for T
        - S have been V+ing since T
      notes: duration-with(for) since-with(since) perfect-for-continuing
      forms:
        - works → has worked
        - are waiting → have been waiting
        - is → has been
  sentences:
    asking-someone-to.1:
      say: S Ms._Novak=ms-novak | V asked=ask-request+PAST | O Mia=mia | Vb to=INFINITIVE@ask-someone-with(to) prepare=prepare | Ob a=INDEFINITE presentation=presentation .
      not: Mia to prepare > Mia preparing @ask-someone-with(to) / to Mia to prepare @verb-takes-direct-object(asked) / Mia to prepared @plain-verb-with(to)
    asking-someone-to.2:
      say: S my=my boss=boss | V told=tell-instruct+PAST | O me=i | Vb to=INFINITIVE@ask-someone-with(to) update=update | Ob the=DEFINITE website=website .
      not: me to update > me updating @ask-someone-with(to) / to me to update @verb-takes-direct-object(told) / me to updated @plain-verb-with(to)
    asking-someone-to.3:
      say: V do=AUXILIARY | S you=you | Vb want=want | O me=i | Vc@second-verb-follows to=INFINITIVE@ask-someone-with(to) attend=attend | Ob the=DEFINITE meeting=meeting ?
      not: me to attend > that I attend @ask-someone-with(to) / I to attend @word-for-this-sense(me,I) / me attend @word-needed(to)
    asking-someone-to.4:
      say: S Omar=omar | V told=tell-instruct+PAST | O [ his=his ] students=student | Vb not=not to=INFINITIVE@ask-someone-with(to) interrupt=interrupt | Ob [ him=he ] .
      also: Omar told his students to not interrupt him.
      not: not to interrupt > to don't interrupt @word-for-this-sense(not,don't) / not interrupt @word-needed(to) / no to interrupt @word-for-this-sense(not,no)
    asking-someone-to.5:
      say: X@courtesy-before-verb please=please | V ask=ask-request+IMPERATIVE | O them=they | Vb to=INFINITIVE@ask-someone-with(to) deliver=deliver | Ob the=DEFINITE goods=goods | T [ on=on ] Monday=monday .
      also:
        - V O Vb Ob T , X
        - V O , X , Vb Ob T
        - ask them to please deliver the goods on Monday.
      not: them to deliver > they to deliver @word-for-this-sense(them,they) / them deliver @word-needed(to) / to them to deliver @verb-takes-direct-object(ask)
    how-long-since.1:
      say: S Sara=sara | V has=PERFECT@perfect-for-continuing worked=work | P at=at this=this clinic=clinic | T for=for-duration@duration-with(for) six=six years=year .
      also:
        - T , S V P
        - S V T P
        - Sara has worked at this clinic six years.
        - Sara has worked six years at this clinic.
      not: for > since @word-for-this-sense(for,since) / from @word-for-this-sense(for,from) / while @word-for-this-sense(for,while)
    how-long-since.2:
      say: T@question-word-first how_long=how-long | V have=PERFECT@perfect-for-continuing | S you=you | Vb been=be+PARTICIPLE | C a=INDEFINITE journalist=journalist ?
      not: have you been > you have been @subject-after-verb-in-question / have you be @verb-form-after(have,PARTICIPLE) / do you been @auxiliary-forms-tense(have,PERFECT)
    how-long-since.3:
      say: S we=we | V have=PERFECT@perfect-for-continuing been=PROGRESSIVE waiting=wait | O for=for your=your decision=decision | T since=since@since-with(since) Tuesday=tuesday .
      also:
        - T , S V O
        - S V T O
      not: have been waiting > are waiting / wait @perfect-for-continuing / have waiting @word-needed(been)
    how-long-since.4:
      say: S he=he | V has=PERFECT@perfect-for-continuing been=be+PARTICIPLE | C unemployed=unemployed | L2 since=since@since-with(since) | S2 the=DEFINITE factory=factory | V2 closed=close+PAST .
      also: L2 S2 V2 , S V C
      not: since > since of @word-not-needed(of) / from @word-for-this-sense(since,from) / during @word-for-this-sense(since,during)
    how-long-since.5:
      say: S I=i | V have=PERFECT@perfect-for-continuing been=PROGRESSIVE analyzing=analyze | O these=this results=result | T for=for-duration@duration-with(for) three=three hours=hour .
      also:
        - T , S V O
        - I have been analyzing these results three hours.
      not: for three hours > since three hours @word-for-this-sense(for,since) / from three hours @word-for-this-sense(for,from) / three hours for @word-before-noun(for)
    story.1:
      say: S Ms._Novak=ms-novak | V asks=ask-request | O Mia=mia | Vb to=INFINITIVE design=design-verb | Ob a=INDEFINITE logo=logo | R for=for a=INDEFINITE bakery=bakery .
    story.2:
      say: S I=i | V have=PERFECT been=PROGRESSIVE drawing=draw | T since=since Monday=monday , | L2 and=and | S2 every=every idea=idea | V2 is=be | C2 useless=useless !
      clauses: 2=main
    story.3:
      say: S Ms._Novak=ms-novak | V rejects=reject | O ten=ten drawings=drawing | L2 but=but | V2 stares=stare | O2 at=at a=INDEFINITE plain=plain brown=brown circle=circle .
      clauses: 2=main
    story.4:
      say: S I=i | V want=want | O you=you | Vb to=INFINITIVE send=send | Ob this=this magnificent=magnificent cookie=cookie | R to=to the=DEFINITE baker=baker .
    story.5:
      say: S Mia=mia | V nods=nod | L2 and=and | M2@adverb-before-verb secretly=secretly | V2 thanks=thank | O2 the=DEFINITE coffee=coffee cup=cup | S3@relative-word-first that=RELATIVE | V3 left=leave-behind+PAST | O3 the=DEFINITE mark=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Who needs a logo? | A baker. | A doctor. | A hairdresser.
    - Where did the brown circle come from? | A coffee cup. | A broken pen. | A chocolate cookie.

then-and-now:
  title: Then and now
  patterns:
    past-habits:
      name: Talking about past habits
      shape:
        - S used to V
        - did S use to V ?
        - S didn't use to V
      notes: past-habit-with(used_to) plain-verb-with(used_to) helper-carries-tense(did)
      forms:
        - I play → I used to play
        - you used to → did you use to
    start-stop-become:
      name: Starting, stopping and becoming
      shape:
        - S start V+ing
        - S stop V+ing
        - S become C
      notes: start-stop-with(start) verb-form-after(stop,GERUND) become-with(become)
      forms:
        - go → start going
        - shave → stop shaving
  sentences:
    past-habits.1:
      say: S I=i | V used=HABITUAL+PAST@past-habit-with(used_to) to=INFINITIVE play=play-music | O [ the=DEFINITE ] flute=flute | T every=every day=day .
      also:
        - T S V O
        - I played the flute every day.
        - every day I played the flute.
      not: used to play > use to play @form-needed(PAST) / used to played @plain-verb-with(used_to) / used play @word-needed(to)
    past-habits.2:
      say: S Mr._Silva=mr-silva | V used=HABITUAL+PAST@past-habit-with(used_to) to=INFINITIVE design=design-verb | O engines=engine for=for ships=ship .
      not: used to design > uses to design @form-needed(PAST) / used to designing / used to designs @plain-verb-with(used_to)
    past-habits.3:
      say: S we=we | V used=HABITUAL+PAST@past-habit-with(used_to) to=INFINITIVE swim=swim | P near=near the=DEFINITE waterfall=waterfall .
      also: P , S V
      not: used to swim > used to swimming @plain-verb-with(used_to) / used swim @word-needed(to) / use to swim @form-needed(PAST)
    past-habits.4:
      say: V did=AUXILIARY+PAST@helper-carries-tense(did) | S you=you | Vb use=HABITUAL@past-habit-with(use_to) to=INFINITIVE collect=collect | O postcards=postcard ?
      also: did you collect postcards?
      not: use to collect > use collect @word-needed(to) / use to collecting @plain-verb-with(use_to) / using to collect @plain-verb-with(did)
    past-habits.5:
      say: S my=my parents=parent | V didn't=AUXILIARY+PAST+not@helper-carries-tense(did) use=HABITUAL@past-habit-with(use_to) to=INFINITIVE lock=lock | O their=their door=door .
      also: my parents didn't lock their door.
      not: didn't use to lock > don't use to lock @form-needed(PAST) / didn't use lock @word-needed(to) / didn't use to locking @plain-verb-with(use_to)
    start-stop-become.1:
      say: S Mia=mia | V has=PERFECT started=start@start-stop-with(start) | Vb going=go+GERUND | P to=to the=DEFINITE gym=gym .
      also: Mia started going to the gym.
      not: going > go / goes / gone @verb-form-after(started,GERUND)
    start-stop-become.2:
      say: V has=PERFECT | S your=your daughter=daughter | Vb stopped=stop-doing@start-stop-with(stop) | Vc@second-verb-follows coughing=cough+GERUND | T at=at night=night ?
      not: coughing > cough / coughed @verb-form-after(stopped,GERUND) / of coughing @word-not-needed(of)
    start-stop-become.3:
      say: S Nina=nina | V wants=want | Vb to=INFINITIVE become=become@become-with(become) | C a=INDEFINITE researcher=researcher | T after=after graduation=graduation .
      also:
        - T , S V Vb C
        - S , T , V Vb C
      not: to become > become @word-needed(to) / to becomes / to becoming @plain-verb-with(to)
    start-stop-become.4:
      say: S I=i | V stopped=stop-doing+PAST@start-stop-with(stop) | Vb shaving=shave+GERUND | L2 because=because | S2 I=i | V2 wanted=want+PAST | O2 a=INDEFINITE beard=beard .
      also: L2 S2 V2 O2 , S V Vb
      not: shaving > shave / shaved @verb-form-after(stopped,GERUND) / of shaving @word-not-needed(of)
    start-stop-become.5:
      say: S the=DEFINITE climate=climate | P@place-after-subject in=in this=this region=region | V is=PROGRESSIVE becoming=become@become-with(become) | C drier=dry+COMPARATIVE .
      also:
        - P , S V C
        - S V C P
      not: is becoming > is become @form-needed(PROGRESSIVE) / becoming @word-needed(is) / is becoming to @word-not-needed(to)
    story.1:
      say: S Mr._Silva=mr-silva | V used=HABITUAL+PAST to=INFINITIVE dance=dance | M with=with his=his wife=wife | P by=next-to the=DEFINITE fountain=fountain .
    story.2:
      say: L2 after=after | S2 she=she | V2 died=die+PAST , | S he=he | V stopped=stop-doing+PAST | Vb going=go+GERUND | P there=there | L3 and=and | V3 became=become+PAST | C3 lonely=lonely .
      clauses: 3=main
    story.3:
      say: T one=one Sunday=sunday , | S Omar=omar | V takes=take-somewhere | O him=he | P there=there | L2 and=and | V2 starts=start | V2b playing=play-music+GERUND | O2 her=her favorite=favorite song=song .
      clauses: 2=main
    story.4:
      say: S Omar's=omar+POSSESSIVE little=small:little daughter=daughter | V grabs=grab | O Mr._Silva's=mr-silva+POSSESSIVE hands=hand , | L2 and=and | S2 they=they | V2 dance=dance .
      clauses: 2=main
    story.5:
      say: S my=my wife=wife | V used=HABITUAL+PAST to=INFINITIVE step=step-verb | P on=on my=my feet=foot | X@particle-last(too) too=also !
  questions:
    - Where did Mr. Silva and his wife use to dance? | By the fountain. | On the bridge. | In their garden.
    - Who dances with Mr. Silva now? | Omar's daughter. | Omar's wife. | Omar's mother.

the-news:
  title: The news
  patterns:
    what-was-done:
      name: Saying what was done to something
      shape:
        - S was V+ed by …
        - S will be V+ed
        - S has been V+ed
      notes: passive-with(be) verb-form-after(be,PARTICIPLE) agent-with(by)
      forms:
        - damaged → was damaged
        - will rebuild → will be rebuilt
        - has discovered → has been discovered
    people-in-general:
      name: Saying what people in general do
      shape:
        - people V O
        - one should V
      notes: people-in-general-with(people) people-in-general-with(one) present-for-habit
  sentences:
    what-was-done.1:
      say: S the=DEFINITE old=old bridge=bridge | V was=PASSIVE+PAST@passive-with(was) damaged=damage-verb+PARTICIPLE | E@doer-after-verb by=by@agent-with(by) the=DEFINITE storm=storm .
      also: the storm damaged the old bridge.
      not: was damaged > was damage / was damaging @verb-form-after(was,PARTICIPLE) / were damaged @verb-agrees
    what-was-done.2:
      say: S two=two men=man | V were=PASSIVE+PAST@passive-with(were) arrested=arrest+PARTICIPLE | P at=at the=DEFINITE border=border | T yesterday=yesterday .
      also:
        - (T S V P / S V T P)
        - P , S V T
        - (T P) , S V
      not: were arrested > was arrested @verb-agrees / were arrest @verb-form-after(were,PARTICIPLE) / are arrested @tense-matches-time
    what-was-done.3:
      say: S the=DEFINITE library=library | V will=FUTURE be=PASSIVE@passive-with(be) rebuilt=rebuild+PARTICIPLE | T next=next year=year .
      also: T S V
      not: be rebuilt > rebuilt @word-needed(be) / be rebuild @verb-form-after(be,PARTICIPLE) / been rebuilt @plain-verb-with(will)
    what-was-done.4:
      say: S a=INDEFINITE rare=rare spider=spider | V has=PERFECT been=PASSIVE@passive-with(been) discovered=discover+PARTICIPLE | P in=in a=INDEFINITE cave=cave .
      also: P , S V
      not: has been discovered > has be discovered @verb-form-after(has,PARTICIPLE) / has been discover @verb-form-after(been,PARTICIPLE) / have been discovered @verb-agrees
    what-was-done.5:
      say: S we=we | V were=PASSIVE+PAST@passive-with(were) not=not warned=warn+PARTICIPLE | O about=about [ the=DEFINITE ] risks=risk .
      not: were not warned > were not warn @verb-form-after(were,PARTICIPLE) / not were warned @word-before-word(were,not) / was not warned @verb-agrees
    people-in-general.1:
      say: P in=in India=india , | S people=people@people-in-general-with(people) | V cook=cook | M with=with many=many [ different=different ] spices=spice .
      also:
        - (S P V M / S V M P)
        - S V P M
      not: people cook > people cooks @verb-agrees / people cooking @present-for-habit / people are cook @word-not-needed(are)
    people-in-general.2:
      say: S people=people@people-in-general-with(people) | V waste=waste | O a=INDEFINITE huge=huge amount=amount of=of food=food .
      not: people waste > people wastes @verb-agrees / people wasting @present-for-habit / people is waste @word-not-needed(is)
    people-in-general.3:
      say: S one=one-general@people-in-general-with(one) | V should=should not=not believe=believe | O every=every headline=headline .
      not: one should not believe > should not believe @word-needed(one) / one should not believes / one should not to believe @plain-verb-with(should)
    people-in-general.4:
      say: M how=how | V do=AUXILIARY | S people=people@people-in-general-with(people) | T@frequency-before-verb normally=normally | Vb celebrate=celebrate | O a=INDEFINITE wedding=wedding | P here=here ?
      also:
        - M V S (P T Vb O / Vb O P T / P Vb O T)
        - T , M V S (Vb O P / P Vb O)
        - P , M V S T Vb O
      not: do people > does people @verb-agrees / people @helper-carries-tense(do) / people do @subject-after-verb-in-question
    people-in-general.5:
      say: P in=in coastal=coastal villages=village , | S people=people@people-in-general-with(people) | T@frequency-before-verb generally=generally | V eat=eat | O more=more fish=fish .
      also:
        - (S P T V O / S T V O P)
        - T , (S P V O / S V O P)
        - T , P , S V O
        - P , T , S V O
        - (P , S / S P) V O , T
        - in coastal villages, people generally eat fish more.
      not: eat > eats @verb-agrees / eating / to eat @present-for-habit
    story.1:
      say: S people=people | T@frequency-before-verb rarely=rarely | V read=read | O Leo's=leo+POSSESSIVE serious=serious articles=article about=about the=DEFINITE economy=economy .
    story.2:
      say: T one_day=one-day , | S he=he | V climbs=climb | O a=INDEFINITE tree=tree | L2 to=so-that | V2 rescue=rescue+INFINITIVE | O2 a=INDEFINITE parrot=parrot | L3 and=and | V3 can't=can+not get_down=descend:get_down .
      clauses: 3=main
    story.3:
      say: S the=DEFINITE parrot=parrot | V flies=fly | P home=home , | L2 but=but | S2 Leo=leo | V2 is=PASSIVE rescued=rescue+PARTICIPLE | E2@doer-after-verb by=by firefighters=firefighter .
      clauses: 2=main
    story.4:
      say: T the=DEFINITE next=next morning=morning , | S his=his photo=photo | V is=PASSIVE printed=print+PARTICIPLE | P in=in every=every newspaper=newspaper .
    story.5:
      say: T after=after ten=ten years=year , | S I=i | V am=be | Tb@adverb-after-verb finally=finally | C a=INDEFINITE celebrity=celebrity !
  questions:
    - What are Leo's articles about? | The economy. | Wild animals. | Famous people.
    - What happens to the parrot? | It flies home. | Firefighters catch it. | It stays in the tree.

guessing:
  title: Guessing
  patterns:
    what-may-be:
      name: Saying what may be true
      shape:
        - S might V
        - S may V
        - S could V
      notes: possibility-with(might) plain-verb-with(might)
      forms:
        - they are → they might be
        - we won't reach → we might not reach
    must-or-seems:
      name: Saying what must be true or seems true
      shape:
        - S must be C
        - S seem C
      notes: deduction-with(must) plain-verb-with(must) seeming-with(seem)
      forms:
        - you are → you must be
        - there is → there must be
  sentences:
    what-may-be.1:
      say: S the=DEFINITE keys=key | V might=may:might@possibility-with(might) be=be | P in=in your=your backpack=backpack .
      not: might be > might are / might to be @plain-verb-with(might) / might @word-needed(be)
    what-may-be.2:
      say: S you=you | V may=may@possibility-with(may) have=have | O a=INDEFINITE mild=mild infection=infection .
      not: may have > may to have / may having / may has @plain-verb-with(may)
    what-may-be.3:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V might=may:might@possibility-with(might) be=be>exist | S@existing-thing-after-verb a=INDEFINITE snowstorm=snowstorm | T tonight=tonight .
      also: T X V S
      not: might be > might is / might to be @plain-verb-with(might) / will might be @word-not-needed(will)
    what-may-be.4:
      say: V don't=AUXILIARY+not eat=eat+IMPERATIVE | O those=that mushrooms=mushroom , | L2 because=because | S2 they=they | V2 could=can>may@possibility-with(could) be=be | C2 poisonous=poisonous .
      also:
        - because those mushrooms could be poisonous, don't eat them.
        - L2 S2 V2 C2 , V O
        - don't eat those mushrooms; they could be poisonous.
      not: they could be > they could are / they could to be @plain-verb-with(could) / them could be @word-for-this-sense(they,them)
    what-may-be.5:
      say: S we=we | V might=may:might@possibility-with(might) not=not reach=reach | O the=DEFINITE harbor=harbor | T before=before sunset=sunset .
      also: T , S V O
      not: might not reach > don't might reach @negation-with(not) / not might reach @word-before-word(might,not) / might not to reach @plain-verb-with(might)
    must-or-seems.1:
      say: S you=you | V must=must-deduction@deduction-with(must) be=be | C very=very proud=proud | M@detail-after-description of=of your=your daughter=daughter .
      not: must be > must to be / must are @plain-verb-with(must) / must @word-needed(be)
    must-or-seems.2:
      say: S Ms._Novak=ms-novak | V seems=seem@seeming-with(seems) | C satisfied=satisfied | M@detail-after-description with=with my=my progress=progress .
      not: seems > seem @verb-agrees / is seem @word-not-needed(is) / seems being @word-not-needed(being)
    must-or-seems.3:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V must=must-deduction@deduction-with(must) be=be>exist | S@existing-thing-after-verb a=INDEFINITE mistake=mistake | P in=in these=this calculations=calculation .
      also:
        - P , X V S
        - these calculations must have a mistake.
        - a mistake must be in these calculations.
      not: must be > must to be / must is @plain-verb-with(must) / must have @existence-with(there_must_be)
    must-or-seems.4:
      say: S [ the=DEFINITE ] prices=price | P@place-after-subject at=at this=this hotel=hotel | V seem=seem@seeming-with(seem) | C reasonable=reasonable .
      also:
        - P , S V C
        - S V C P
      not: seem > seems @verb-agrees / are seem @word-not-needed(are) / seem being @word-not-needed(being)
    must-or-seems.5:
      say: S this=this bracelet=bracelet | V is=be | C very=very cheap=cheap , | L2 so=so | S2 it=it | V2 must=must-deduction@deduction-with(must) be=be | C2 fake=fake .
      clauses: 2=main
      also: this bracelet is very cheap; it must be fake.
      not: must be > musts be @word-never-changes(must) / must to be / must being @plain-verb-with(must)
    story.1:
      say: S Sara=sara | V comes=come | P home=home | L2 and=and | V2 finds=find | O2 a=INDEFINITE strange=strange black=black object=object | P2 on=on the=DEFINITE table=table .
      clauses: 2=main
    story.2:
      say: S she=she | V thinks=think | L2 that=that-clause | S2 it=it | V2 might=may:might be=be | C2 a=INDEFINITE rock=rock | M2 for=for Omar's=omar+POSSESSIVE lesson=lesson about=about volcanoes=volcano .
      clauses: 2=O
    story.3:
      say: S this=this | V must=must-deduction be=be | C a=INDEFINITE million=million years=year old=old !
    story.4:
      say: S Omar=omar | V seems=seem | C embarrassed=embarrassed | L2 and=and | M2@adverb-before-verb quietly=quietly | V2 puts=put | O2 a=INDEFINITE candle=candle | P2 on=on it=it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kisses=kiss | O him=he | L2 and=and | M2@adverb-before-verb bravely=bravely | V2 eats=eat | O2 a=INDEFINITE piece=piece of=of her=her birthday=birthday cake=cake .
      clauses: 2=main
  questions:
    - What does Sara think the object is? | A rock. | A hat. | A toy.
    - What is the object really? | A cake. | A lamp. | A loaf of bread.

obstacles:
  title: Obstacles
  patterns:
    too-or-enough:
      name: Saying that something is too much or enough
      shape:
        - S V too C for …
        - S V C enough to V
        - S V enough O to V
      notes: too-much-with(too) enough-with(enough)
      forms:
        - narrow → too narrow
        - sharp → sharp enough
        - patience → enough patience
    against-expectation:
      name: Saying that something is true all the same
      shape:
        - although S V , S V
        - S V even though S V
      notes: although-with(although) word-not-needed(but)
  sentences:
    too-or-enough.1:
      say: S this=this street=street | V is=be | C too=too@too-much-with(too) narrow=narrow | M@detail-after-description for=for a=INDEFINITE bus=bus .
      also:
        - M , S V C
        - this street is much too narrow for a bus.
      not: too narrow > too much narrow @word-not-needed(much) / too many narrow @word-not-needed(many) / narrow too @word-before-word(too,narrow)
    too-or-enough.2:
      say: S the=DEFINITE knife=knife | V isn't=be+not | C sharp=sharp enough=enough@enough-with(enough) | V2@infinitive-first to=INFINITIVE cut=cut | O2 [ the=DEFINITE ] pineapple=pineapple .
      also: the knife isn't sharp enough for the pineapple.
      not: sharp enough to > enough sharp to @word-before-word(sharp,enough) / sharp enough for @word-for-this-sense(to,for) / sharp enough @word-needed(to)
    too-or-enough.3:
      say: S I=i | V don't=AUXILIARY+not have=have | O enough=enough@enough-with(enough) patience=patience | V2@infinitive-first to=INFINITIVE play=play | O2 chess=chess .
      also: I don't have patience enough to play chess.
      not: enough patience to play > enough of patience to play @word-not-needed(of) / enough patience play @word-needed(to) / enough patience to playing @plain-verb-with(to)
    too-or-enough.4:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V is=be>exist | S@existing-thing-after-verb too=too@too-much-with(too_much) much=much plastic=plastic | P in=in the=DEFINITE ocean=ocean .
      also:
        - P , X V S
        - too much plastic is in the ocean.
      not: too much plastic > too many plastic @word-for-this-sense(much,many) / too plastic @word-needed(much) / too much of plastic @word-not-needed(of)
    too-or-enough.5:
      say: V is=be | S your=your son=son | C old=old enough=enough@enough-with(enough) | V2@infinitive-first to=INFINITIVE travel=travel | M2 alone=alone ?
      not: old enough to > enough old to @word-before-word(old,enough) / old enough for to @word-not-needed(for) / old enough @word-needed(to)
    against-expectation.1:
      say: L2 although=although@although-with(although) | S2 the=DEFINITE path=path | V2 was=be+PAST | C2 steep=steep , | S we=we | V reached=reach+PAST | O the=DEFINITE top=top .
      also:
        - S V O , L2 S2 V2 C2
        - despite the steep path, we reached the top.
        - we reached the top despite the steep path.
        - the path was steep; despite that, we reached the top.
      not: although > despite @word-for-this-sense(although,despite) / although that @word-not-needed(that) / even @word-for-this-sense(although,even)
    against-expectation.2:
      say: L2 although=although@although-with(although) | S2 she=she | V2 is=be | C2 talented=talented , | S she=she | V doesn't=AUXILIARY+not have=have | O much=much confidence=confidence .
      also:
        - S V O , L2 S2 V2 C2
        - she is talented, but she doesn't have much confidence.
        - although talented, she doesn't have much confidence.
      not: she doesn't have > but she doesn't have @word-not-needed(but) / doesn't she have @subject-before-verb / doesn't have @word-needed(she)
    against-expectation.3:
      say: S I=i | V love=love | O my=my profession=profession , | L2 although=although@although-with(although) | S2 it=it | V2 is=be | T2@frequency-after-verb often=often | C2 stressful=stressful .
      also:
        - L2 (S2 V2 T2 / S2 T2 V2 / T2 S2 V2) C2 , S V O
        - S V O , L2 (S2 T2) V2 C2
        - although my profession is often stressful, I love it.
      not: although it is > despite it is @word-for-this-sense(although,despite) / although is @word-needed(it) / although is it @subject-before-verb
    against-expectation.4:
      say: L2 although=although@although-with(although) | S2 they=they | T2@frequency-before-verb often=often | V2 argue=argue , | S they=they | V respect=respect-verb | O each_other=each-other .
      also:
        - L2 S2 V2 T2 , S V O
        - S V O , L2 S2 (T2 V2)
      not: although > despite @word-for-this-sense(although,despite) / although of @word-not-needed(of) / even @word-for-this-sense(although,even)
    against-expectation.5:
      say: S he=he | V recognized=recognize+PAST | O me=i | L2 [ even=even ] though=although@although-with(even_though) | S2 I=i | V2 was=PROGRESSIVE+PAST wearing=wear | O2 a=INDEFINITE helmet=helmet .
      also:
        - L2 S2 V2 O2 , S V O
        - I was wearing a helmet; despite that, he recognized me.
      not: even though > even @word-needed(though) / despite @word-for-this-sense(even_though,despite) / even though that @word-not-needed(that)
    story.1:
      say: S Tom's=tom+POSSESSIVE restaurant=restaurant | V is=be | C too=too small=small | M@detail-after-description for=for Nina's=nina+POSSESSIVE birthday=birthday party=party .
    story.2:
      say: L2 although=although | S2 he=he | V2 has=have | O2 enough=enough food=food | R2 for=for everyone=everyone , | S he=he | V has=have | O only=only twelve=twelve chairs=chair .
    story.3:
      say: L2 although=although | S2 Mr._Silva=mr-silva | V2 hates=hate | O2 loud=loud music=music , | S he=he | M@adverb-before-verb generously=generously | V offers=offer | O his=his garden=garden .
    story.4:
      say: T at=at midnight=midnight , | S the=DEFINITE students=student | V are=be | C too=too tired=tired | V2@infinitive-first to=INFINITIVE dance=dance , | L3 and=and | S3 the=DEFINITE music=music | V3 stops=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone just=only one=one more=more song=song , | X@courtesy-last please=please , | L2 and=and | M2@fragment-alone a_little=a-little louder=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - What does Tom not have enough of? | Chairs. | Food. | Plates.
    - Who wants more music at midnight? | Mr. Silva. | Nina. | The students.
