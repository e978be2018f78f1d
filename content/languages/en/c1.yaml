emphasis:
  title: Emphasis
  patterns:
    singling-out:
      name: Singling out a person or thing
      shape:
      - it is C who V …
      - it was C that S V …
      notes: single-out-with(it_is) relative-with(that)
    leading-up:
      name: Leading up to the main point
      shape:
      - what S V is C
      - what V O is C
      - all S V is C
      notes: lead-up-with(what)
  sentences:
    singling-out.1:
      say: S it=PLACEHOLDER@single-out-with(it_was) | V was=be+PAST | C Nina=nina | S2 who=RELATIVE | V2 found=find+PAST | O2 the=DEFINITE fossil=fossil | P2 near=near the=DEFINITE old=old bridge=bridge .
      clauses: 2=in-C
      also:
      - near the old bridge, it was Nina who found the fossil.
      not: who found > whose found / what found / whom found @relative-with(who)
    singling-out.2:
      say: S it=PLACEHOLDER@single-out-with(it_is) | V is=be | C the=DEFINITE simplicity=simplicity of=of this=this design=design | S2 that=RELATIVE | V2 makes=make+CAUSATIVE | O2 it=it | C2 so=so-degree beautiful=beautiful .
      clauses: 2=in-C
      also:
      - it is the simplicity that makes this design so beautiful.
      - it is simplicity that makes this design so beautiful.
      not: that makes > who makes @relative-with(that) / that it makes @word-not-needed(it) / that make @verb-agrees
    singling-out.3:
      say: S it=PLACEHOLDER@single-out-with(it_was) | V was=be+PAST | C you=you | S2 who=RELATIVE | V2 reassured=reassure+PAST | O2 me=i | L3 when=when-link | S3 I=i | V3 wanted=want+PAST | V3b to=INFINITIVE close=close | O3 the=DEFINITE studio=studio .
      clauses: 2=in-C 3=under-2
      also:
      - when I wanted to close the studio, it was you who reassured me.
      - S V C S2 , L3 S3 V3 V3b O3 , V2 O2
      not: it was > it were @verb-agrees / there were / they were @single-out-with(it_was)
    singling-out.4:
      say: S it=PLACEHOLDER@single-out-with(it_was) | V was=be+PAST | P in=in Tokyo=tokyo | L2 that=RELATIVE | S2 we=we | T2@adverb-before-verb first=first-time | V2 collaborated=collaborate+PAST | M2 on=on a=INDEFINITE large=large project=project .
      clauses: 2=in-P
      also:
      - it was in Tokyo we first collaborated on a large project.
      not: it was in Tokyo that > it was in Tokyo what / it was in Tokyo which @fixed-pair(it_was,that) / was in Tokyo that @word-needed(it)
    singling-out.5:
      say: S it=PLACEHOLDER@single-out-with(it_is) | V is=be | C his=his sarcasm=sarcasm , | Cb@aside-after-phrase not=not his=his criticism=criticism , | S2 that=RELATIVE | V2 offends=offend | O2 his=his colleagues=colleague .
      clauses: 2=in-C
      also:
      - S V C S2 V2 O2 , Cb
      - his sarcasm, not his criticism, offends his colleagues.
      - his sarcasm offends his colleagues, not his criticism.
      not: that offends > who offends @relative-with(that) / that it offends @word-not-needed(it) / that offending @form-needed(PRESENT)
    leading-up.1:
      say: O2@opener-first(what) what=what@lead-up-with(what) | S2 I=i | V2 need=need | V is=be | C a=INDEFINITE spacious=spacious room=room with=with good=good ventilation=ventilation .
      clauses: 2=S
      also:
      - C V O2 S2 V2
      - what I do need is a spacious room with good ventilation.
      not: what I need > that I need / which I need @lead-up-with(what) / what do I need @word-not-needed(do)
    leading-up.2:
      say: O2@opener-first(what) what=what@lead-up-with(what) | S2 we=we | V2 admire=admire | M2@manner-after-verb most=most | M2b@manner-after-verb about=about Nina=nina | V is=be | C her=her resilience=resilience in=in difficult=difficult times=times-period .
      clauses: 2=S
      also:
      - O2 S2 (V2 (M2 M2b) / M2 V2 M2b) V C
      - C V O2 S2 (V2 (M2 M2b) / M2 V2 M2b)
      not: what we admire > that we admire / what admire we @lead-up-with(what) / what we admire it @word-not-needed(it)
    leading-up.3:
      say: S2@opener-first(what) what=what@lead-up-with(what) | V2 worries=worry-someone | O2 [ the=DEFINITE ] researchers=researcher | V is=be | C the=DEFINITE loss=loss of=of biodiversity=biodiversity in=in our=our rivers=river .
      clauses: 2=S
      also:
      - C V S2 V2 O2
      - what worries the researchers is loss of biodiversity in our rivers.
      - what worries the researchers is the biodiversity loss in our rivers.
      - what worries the researchers is biodiversity loss in our rivers.
      not: what worries > that worries / which worries @lead-up-with(what) / what it worries @word-not-needed(it)
    leading-up.4:
      say: S all=all@lead-up-with(all) | S2 I=i | V2 want=want | T2 after=after a=INDEFINITE tedious=tedious meeting=meeting | V is=be | C a=INDEFINITE refreshing=refreshing walk=walk-noun .
      clauses: 2=in-S
      also:
      - C V S S2 V2 T2
      - after a tedious meeting, all I want is a refreshing walk.
      - after a tedious meeting, a refreshing walk is all I want.
      - all I want is a refreshing walk after a tedious meeting.
      not: all I want > every I want / all want I @lead-up-with(all) / all I want it @word-not-needed(it)
    leading-up.5:
      say: O2@opener-first(what) what=what@lead-up-with(what) | S2 you=you | V2 should=should do=do | T2 first=first-adv | V is=be | V3@infinitive-first [ to=INFINITIVE ] unplug=unplug | O3 every=every appliance=appliance in=in the=DEFINITE kitchen=kitchen .
      clauses: 2=S 3=C
      also:
      - T2 , O2 S2 V2 V V3 O3
      - what you should first do is to unplug every appliance in the kitchen.
      - O2 S2 V2 V (T2 V3-O3)
      - what you should do is to first unplug every appliance in the kitchen.
      - what you should do first is to unplug every kitchen appliance.
      not: what you should > that you should / which you should / what should you @lead-up-with(what)
    story.1:
      say: T every=every morning=morning , | S Mr._Silva=mr-silva | V discovered=discover+PAST | L2 that=that-clause | S2 another=other seedling=seedling | V2 had=PAST_PERFECT disappeared=disappear+PARTICIPLE | P2 from=from his=his garden=garden .
      clauses: 2=O
    story.2:
      say: S I=i | V am=be | C sure=certain | S2 it=PLACEHOLDER | V2 is=be | C2 your=your dog=dog | S3 that=RELATIVE | V3 is=PROGRESSIVE destroying=destroy | O3 my=my vegetables=vegetable .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | M@adverb-before-verb reluctantly=reluctantly | V agreed=agree-consent+PAST | Vb to=INFINITIVE spend=spend-time | O a=INDEFINITE chilly=chilly night=night | V2@infinitive-first watching=watch+PARTICIPLE | O2 the=DEFINITE garden=garden | M2 with=with him=he .
    story.4:
      say: O2@opener-first(what) what=what | S2 they=they | V2 saw=see+PAST | T2 at=at midnight=midnight | V was=be+PAST | C an=INDEFINITE army=army of=of snails=snail | V3@infinitive-first marching=march-verb+PARTICIPLE | P3 toward=toward the=DEFINITE lettuce=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T the=DEFINITE next=next day=day , | S the=DEFINITE dog=dog | V received=receive+PAST | O a=INDEFINITE formal=formal apology=apology and=and an=INDEFINITE enormous=enormous bone=bone .
  questions:
  - What was destroying the vegetables? | Snails. | Pigeons. | Tom's dog.
  - What did the dog get besides an apology? | A bone. | A ball. | A blanket.
whatever-happens:
  title: Whatever happens
  patterns:
    no-matter-how:
      name: Saying that the degree makes no difference
      shape:
      - no matter how C S V , S V …
      - S V … , no matter how M S V
      - however C S V , S V …
      notes: no-matter-with(no_matter_how) opener-first(how)
    covering-every-case:
      name: Covering every possible case
      shape:
      - whatever V , S V …
      - wherever S V , S V …
      - S V … whether or not S V …
      notes: no-matter-with(whatever) whether-or-not-with(whether_or_not)
      forms:
      - what → whatever
      - who → whoever
      - where → wherever
      - which → whichever
  sentences:
    no-matter-how.1:
      say: L2 no_matter=no-matter@no-matter-with(no_matter_how) | C2@opener-first(how) how=how tired=tired | S2 Sara=sara | V2 is=be , | S she=she | V is=be | T@frequency-after-verb [ always=always ] | C tactful=tactful | M with=with [ her=her ] patients=patient .
      also:
      - Sara is always tactful with her patients, no matter how tired she is.
      - no matter how tired she is, Sara is always tactful with her patients.
      - Sara, no matter how tired she is, is always tactful with her patients.
      not: how tired Sara is > how Sara is tired / tired how Sara is @opener-first(how) / how much tired Sara is @word-not-needed(much)
    no-matter-how.2:
      say: L2 no_matter=no-matter@no-matter-with(no_matter_how) | M2@opener-first(how) how=how much=much | S2 you=you | V2 flatter=flatter | O2 me=i , | S I=i | V will=FUTURE not=not lend=lend | R you=you | O my=my car=car .
      also:
      - S V R O , L2 M2 S2 V2 O2
      not: how much you flatter > how many you flatter @word-for-this-sense(much,many) / how much flatter you @indirect-question-order / much you flatter @word-needed(how)
    no-matter-how.3:
      say: L2 no_matter=no-matter@no-matter-with(no_matter_how) | T2@opener-first(how) how=how often=often | S2 we=we | V2 clean=clean-verb | O2 the=DEFINITE balcony=balcony , | S [ the=DEFINITE ] pigeons=pigeon | T@frequency-before-verb [ always=always ] | V come_back=return .
      also:
      - S T V , L2 T2 S2 V2 O2
      not: how often we clean > how we often clean @opener-first(how) / what often we clean @no-matter-with(no_matter_how) / how often clean we @indirect-question-order
    no-matter-how.4:
      say: S a=INDEFINITE journalist=journalist | V must=must check=check | O every=every rumor=rumor , | L2 no_matter=no-matter@no-matter-with(no_matter_how) | C2@opener-first(how) how=how plausible=plausible | S2 it=it | V2 sounds=sound-verb .
      also:
      - L2 C2 S2 V2 , S V O
      - a journalist must check every rumor, no matter how plausible.
      not: how plausible it sounds > how it sounds plausible @opener-first(how) / what plausible it sounds @no-matter-with(no_matter_how) / how much plausible it sounds @word-not-needed(much)
    no-matter-how.5:
      say: C2@opener-first(however) however=no-matter+how@no-matter-with(however) daunting=daunting | S2 the=DEFINITE task=task | V2 may=may seem=seem , | S these=this women=woman | V will=FUTURE finish=finish | O it=it .
      also:
      - S V O , C2 S2 V2
      - these women will finish the task, however daunting it may seem.
      - however daunting it may seem, these women will finish the task.
      - however daunting the task, these women will finish it.
      - these women will finish the task, however daunting.
      not: however daunting > whatever daunting / how daunting @no-matter-with(however) / however much daunting @word-not-needed(much)
    covering-every-case.1:
      say: S2 whatever=whatever@no-matter-with(whatever) | V2 happens=happen | P2 at=at work=work-noun , | S you=you | V can=can | T@frequency-before-verb [ always=always ] | Vb confide=confide | O in=in me=i .
      also:
      - S V T Vb O , S2 V2 P2
      - S2 V2 P2 , S T V Vb O
      - at work, whatever happens, you can always confide in me.
      not: whatever happens > however happens @word-for-this-sense(whatever,however) / whatever it happens @word-not-needed(it) / whatever happen @verb-agrees
    covering-every-case.2:
      say: S2 whoever=whoever@no-matter-with(whoever) | V2 designed=design-verb+PAST | O2 this=this ingenious=ingenious mechanism=mechanism | V knew=know+PAST | O a_lot=much | M about=about clocks=clock .
      clauses: 2=S
      not: whoever > whomever / anyone @no-matter-with(whoever) / whoever he @word-not-needed(he)
    covering-every-case.3:
      say: S we=we | V have_to=must pay=pay | O the=DEFINITE invoice=invoice | L2 whether=whether@whether-or-not-with(whether_or_not) or=or not=not | S2 we=we | V2 like=like | O2 the=DEFINITE result=result .
      also:
      - L2 S2 V2 O2 , S V O
      - we have to pay the invoice whether we like the result or not.
      - whether we like the result or not, we have to pay the invoice.
      not: whether or not > either or not / whether or don't / whether and not @whether-or-not-with(whether_or_not)
    covering-every-case.4:
      say: P2@opener-first(wherever) wherever=wherever@no-matter-with(wherever) | S2 Mia=mia | V2 goes=go , | S she=she | V takes=take | O a=INDEFINITE sketchbook=sketchbook and=and a_few=a-few pencils=pencil .
      also:
      - Mia takes a sketchbook and a few pencils wherever she goes.
      - Mia takes a few pencils and a sketchbook wherever she goes.
      - wherever she goes, Mia takes a sketchbook and a few pencils.
      - wherever she goes, Mia takes a few pencils and a sketchbook.
      - wherever Mia goes, she takes a few pencils and a sketchbook.
      not: wherever Mia goes > whatever Mia goes @word-for-this-sense(wherever,whatever) / wherever Mia go @verb-agrees / wherever Mia going @form-needed(PRESENT)
    covering-every-case.5:
      say: O2@opener-first(whichever) whichever=whichever@no-matter-with(whichever) itinerary=itinerary | S2 you=you | V2 choose=choose , | S you=you | V will=FUTURE spend=spend-time | O two=two nights=night | P on=on the=DEFINITE peninsula=peninsula .
      also:
      - S V O P , O2 S2 V2
      not: whichever itinerary you choose > which itinerary you choose / however itinerary you choose @no-matter-with(whichever) / whichever you choose itinerary @opener-first(whichever)
    story.1:
      say: S Omar=omar | V promised=promise+PAST | R his=his daughter=daughter | L2 that=that-clause | S2 he=he | V2 would=FUTURE+PAST play=play-music | O2 the=DEFINITE guitar=guitar | P2 at=at her=her party=party , | S3 whatever=whatever | V3 happened=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T that=that day=day , | S he=he | V could=can+PAST not=not find=find | O his=his guitar=guitar , | L2 no_matter=no-matter | M2@opener-first(how) how=how hard=hard-adv | S2 he=he | V2 searched=search+PAST .
    story.3:
      say: L2 whether=whether or=or not=not | S2 you=you | V2 have=have | O2 an=INDEFINITE instrument=instrument , | S ten=ten children=child | V are=PROGRESSIVE expecting=expect | O a=INDEFINITE concert=concert .
    story.4:
      say: S he=he | V handed_out=hand-out+PAST | O pots=pot and=and wooden=wooden spoons=spoon , | L2 and=and | S2 the=DEFINITE spontaneous=spontaneous concert=concert | V2 was=be+PAST | C2 a=INDEFINITE phenomenal=phenomenal success=success .
      clauses: 2=main
    story.5:
      say: S that=that | V is=be | C the=DEFINITE best=good+SUPERLATIVE thing=thing | S2 that=RELATIVE | V2 has=PERFECT | T2@frequency-before-verb ever=ever | V2b come=come+PARTICIPLE | P2 out_of=out your=your pots=pot .
      clauses: 2=in-C
  questions:
  - What was Omar's problem? | He had lost his guitar. | He had hurt his hand. | He had forgotten the songs.
  - What did the children do with the pots? | They made music. | They cooked soup. | They built a tower.
hindsight:
  title: Hindsight
  patterns:
    another-present:
      name: Imagining how a different past would change today
      shape:
      - if S had V … , S would V … now
      - S would V … if S had V …
      notes: mixed-condition unreal-past-with(had) unreal-result-with(would)
      forms:
      - finish → had finished
      - wear → had worn
      - be → would be
    deducing-the-past:
      name: Working out what happened
      shape:
      - S must have V …
      - S might have V …
      - S cannot have V …
      notes: past-deduction-with(must_have) verb-form-after(have,PARTICIPLE)
      forms:
      - eat → must have eaten
      - stop → must have stopped
  sentences:
    another-present.1:
      say: L2 if=if | S2 I=i | V2 had=PAST_PERFECT@unreal-past-with(had) charged=charge-battery+PARTICIPLE | O2 my=my phone=phone | T2 last_night=last-night , | S we=we | V would=CONDITIONAL@mixed-condition not=not be=be | C lost=lost | T [ now=now ] .
      also:
      - L2 S2 V2 O2 T2 , (S V C T / T S V C)
      - (S V C T / T S V C) L2 S2 V2 O2 T2
      - if I had charged my phone last night, we would not now be lost.
      - had I charged my phone last night, we would not be lost now.
      - we would not be lost now had I charged my phone last night.
      - L2 T2 S2 V2 O2 , S V C T
      - had I charged my phone last night, now we would not be lost.
      - had I charged my phone last night, we would not now be lost.
      - we would not now be lost if I had charged my phone last night.
      not: had charged > have charged / would charge / had charge @unreal-past-with(had_charged)
    another-present.2:
      say: L2 if=if | S2 you=you | V2 had=PAST_PERFECT@unreal-past-with(had) worn=wear+PARTICIPLE | O2 better=good+COMPARATIVE shoes=shoe , | S you=you | V would=CONDITIONAL@mixed-condition not=not have=have | O blisters=blister | T [ now=now ] .
      also:
      - L2 S2 V2 O2 , T S V O
      - (S V O T / T S V O) L2 S2 V2 O2
      - if you had worn better shoes, you would not now have blisters.
      - had you worn better shoes, you would not have blisters now.
      - you would not have blisters now had you worn better shoes.
      - had you worn better shoes, now you would not have blisters.
      - you would not now have blisters if you had worn better shoes.
      not: had worn > had wore / had wear @verb-form-after(had,PARTICIPLE) / would worn @unreal-past-with(had)
    another-present.3:
      say: S he=he | V would=CONDITIONAL@mixed-condition be=be | C a=INDEFINITE carpenter=carpenter | T [ today=today ] | L2 if=if | S2 he=he | V2 had=PAST_PERFECT@unreal-past-with(had) finished=finish+PARTICIPLE | O2 his=his apprenticeship=apprenticeship .
      also:
      - L2 S2 V2 O2 , (S V C T / T S V C)
      - T S V C L2 S2 V2 O2
      - had he finished his apprenticeship, he would be a carpenter today.
      - he would be a carpenter today had he finished his apprenticeship.
      - had he finished his apprenticeship, today he would be a carpenter.
      - today he would be a carpenter had he finished his apprenticeship.
      not: had finished > has finished / will finish / had finish @unreal-past-with(had_finished)
    another-present.4:
      say: L2 if=if | S2 they=they | V2 had=PAST_PERFECT@unreal-past-with(had) not=not squandered=squander+PARTICIPLE | O2 their=their inheritance=inheritance , | S they=they | V would=CONDITIONAL@mixed-condition | T@frequency-before-verb still=still | Vb own=own-verb | O the=DEFINITE orchard=orchard .
      also:
      - S V T Vb O L2 S2 V2 O2
      - S T V Vb O L2 S2 V2 O2
      - L2 S2 V2 O2 , S T V Vb O
      - had they not squandered their inheritance, they would still own the orchard.
      - they would still own the orchard had they not squandered their inheritance.
      not: would still own > will still own @unreal-result-with(would) / would still owned / would still owning @plain-verb-with(would)
    another-present.5:
      say: V would=CONDITIONAL@mixed-condition | S Sara=sara | Vb be=be | C a=INDEFINITE doctor=doctor | T [ today=today ] | L2 if=if | S2 her=her parents=parent | V2 had=PAST_PERFECT@unreal-past-with(had) not=not sacrificed=sacrifice-verb+PARTICIPLE | O2 so=so-degree much=much ?
      also:
      - L2 S2 V2 O2 , V S Vb C T
      - would Sara be a doctor today had her parents not sacrificed so much?
      - had her parents not sacrificed so much, would Sara be a doctor today?
      not: had not sacrificed > have not sacrificed / would not sacrificed @unreal-past-with(had) / had not sacrifice @verb-form-after(had,PARTICIPLE)
    deducing-the-past.1:
      say: S someone=someone | V must=must-deduction@past-deduction-with(must_have) have=PERFECT eaten=eat+PARTICIPLE | O the=DEFINITE cake=cake , | L2 because=because | X2 there=PLACEHOLDER | V2 are=be>exist | S2@existing-thing-after-verb crumbs=crumb | P2 everywhere=everywhere .
      also:
      - L2 X2 V2 S2 P2 , S V O
      - S V O , L2 P2 X2 V2 S2
      - someone must have eaten the cake, because crumbs are everywhere.
      - because crumbs are everywhere, someone must have eaten the cake.
      - someone must have eaten the cake; there are crumbs everywhere.
      - there are crumbs everywhere; someone must have eaten the cake.
      not: have eaten > has eaten / had eaten @plain-verb-with(must) / have ate @verb-form-after(have,PARTICIPLE)
    deducing-the-past.2:
      say: S your=your passport=passport | V cannot=can+not@past-deduction-with(cannot_have) have=PERFECT expired=expire+PARTICIPLE , | L2 because=because | S2 you=you | V2 renewed=renew+PAST | O2 it=it | T2 only=only last=last-previous year=year .
      also:
      - your passport cannot have expired, because you only renewed it last year.
      - L2 S2 V2 O2 T2 , S V
      - because you renewed your passport only last year, it cannot have expired.
      - because you only renewed your passport last year, it cannot have expired.
      not: have expired > has expired / had expired @plain-verb-with(cannot) / have expire @verb-form-after(have,PARTICIPLE)
    deducing-the-past.3:
      say: S I=i | V may=may@past-deduction-with(may_have) have=PERFECT misplaced=misplace+PARTICIPLE | O the=DEFINITE receipt=receipt | L2 while=while | S2 I=i | V2 was=PROGRESSIVE+PAST tidying=tidy-verb | O2 the=DEFINITE office=office .
      also:
      - L2 S2 V2 O2 , S V O
      - I may have misplaced the receipt while tidying the office.
      - while tidying the office, I may have misplaced the receipt.
      not: may have misplaced > may misplaced @word-needed(have) / may had misplaced @plain-verb-with(may) / may have misplace @verb-form-after(have,PARTICIPLE)
    deducing-the-past.4:
      say: S the=DEFINITE radiators=radiator | V are=be | C cold=cold , | L2 so=so | S2 the=DEFINITE heating=heating | V2 must=must-deduction@past-deduction-with(must_have) have=PERFECT stopped=stop+PARTICIPLE | T2 during=during the=DEFINITE night=night .
      clauses: 2=main
      also:
      - S V C , L2 T2 S2 V2
      - the radiators are cold; the heating must have stopped during the night.
      not: must have stopped > must stopped @word-needed(have) / must has stopped / must had stopped @plain-verb-with(must)
    deducing-the-past.5:
      say: S [ the=DEFINITE ] mountaineers=mountaineer | V might=may@past-deduction-with(might_have) have=PERFECT turned_back=turn-back+PARTICIPLE | M because_of=because-of [ the=DEFINITE ] difficult=difficult terrain=terrain .
      also:
      - M , S V
      not: might have > might had / might to have @plain-verb-with(might) / have might @word-before-word(might,have)
    story.1:
      say: S Mia=mia | V found=find+PAST | O a=INDEFINITE bouquet=bouquet of=of violets=violet | P at=at the=DEFINITE door=door of=of her=her studio=studio , | L2 but=but | X2 there=PLACEHOLDER | V2 was=be+PAST>exist | S2@existing-thing-after-verb no=none note=note .
      clauses: 2=main
    story.2:
      say: S a=INDEFINITE timid=timid admirer=admirer | V must=must-deduction have=PERFECT left=leave-behind+PARTICIPLE | O them=they | R for=for you=you | L2 and=and | V2 run_away=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 if=if | S2 I=i | V2 had=PAST_PERFECT come=come+PARTICIPLE | P2 to=to work=work-noun | T2 on_time=on-time , | S I=i | V would=CONDITIONAL know=know | C3@opener-first(who) who=who | S3 it=it | V3 is=be .
      clauses: 3=O
    story.4:
      say: S they=they | V speculated=speculate+PAST | T all=all day=day , | L2 until=until | S2 Omar=omar | V2 rushed_in=rush-in+PAST , | V3@infinitive-first looking_for=look-for+PARTICIPLE | O3 his=his gift=gift for=for Sara=sara .
      clauses: 3=under-2
    story.5:
      say: S I=i | V must=must-deduction have=PERFECT left=leave-behind+PARTICIPLE | O the=DEFINITE flowers=flower | P here=here | L2 while=while | S2 I=i | V2 was=PROGRESSIVE+PAST tying=tie | O2 my=my shoelace=shoelace !
  questions:
  - Who were the flowers really for? | Sara. | Mia. | Nina.
  - Why had Omar probably put the flowers down? | To tie his shoelace. | To answer his phone. | To look for his keys.
saying-it-briefly:
  title: Saying it briefly
  patterns:
    act-after-act:
      name: Briefly linking one act to the next
      shape:
      - having V … , S V …
      - having been V … , S V …
      notes: after-with(having) verb-form-after(having,PARTICIPLE) shared-subject
      forms:
      - collect → having collected
      - grow → having grown
    accompanying-circumstance:
      name: Adding what goes on at the same time
      shape:
      - S V … , V+ing …
      - S V … with S V+ing …
      - S V … , S C
      notes: accompanying-with(-ing) accompanying-with(with)
      forms:
      - clutch → clutching
      - grumble → grumbling
  sentences:
    act-after-act.1:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) scrutinized=scrutinize+PARTICIPLE | O2 every=every page=page of=of the=DEFINITE contract=contract , | S Ms._Novak=ms-novak | T@adverb-before-verb finally=finally | V signed=sign+PAST | O it=it .
      also:
      - S , V2 O2 , T V O
      - (S T V O / T , S V O) , V2 O2
      - T , V2 O2 , S V O
      - Ms. Novak finally signed the contract, having scrutinized every page of it.
      - having scrutinized every page of it, Ms. Novak finally signed the contract.
      - having scrutinized every page, Ms. Novak finally signed the contract.
      - V2 O2 , T S V O
      - having scrutinized every page of the contract, Ms. Novak finally signed.
      - Ms. Novak, having scrutinized every page of the contract, finally signed.
      - Ms. Novak finally signed the contract, having scrutinized every page.
      - having scrutinized every page of the contract, Ms. Novak has finally signed it.
      not: having scrutinized > have scrutinized / has scrutinized @after-with(having) / having scrutinize @verb-form-after(having,PARTICIPLE)
    act-after-act.2:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) grown_up=grow-up+PARTICIPLE | P2 in=in Canada=canada , | S I=i | V am=be | C accustomed=accustomed | O to=to long=long , cold=cold winters=winter .
      also:
      - S V C O , V2 P2
      - having grown up in Canada, I am accustomed to cold, long winters.
      not: having grown_up > having grew_up / having grow_up @verb-form-after(having,PARTICIPLE) / have grown_up @after-with(having)
    act-after-act.3:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) renovated=renovate+PARTICIPLE | O2 the=DEFINITE kitchen=kitchen , | S we=we | V had=have+PAST | O no=none money=money | C [ left=remain+PARTICIPLE ] | M for=for new=new furniture=furniture .
      also:
      - S V O C M , V2 O2
      - V2 O2 , S V O M C
      - having renovated the kitchen, we have no money left for new furniture.
      - we have no money left for new furniture, having renovated the kitchen.
      not: having renovated > have renovated / being renovated @after-with(having) / having renovate @verb-form-after(having,PARTICIPLE)
    act-after-act.4:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) collected=collect+PARTICIPLE | O2 enough=enough specimens=specimen , | S [ the=DEFINITE ] researchers=researcher | V returned=return+PAST | P to=to the=DEFINITE laboratory=laboratory .
      also:
      - S V P , V2 O2
      - S , V2 O2 , V P
      - having collected enough specimens, the researchers have returned to the laboratory.
      not: having collected > have collected / being collected @after-with(having) / having collect @verb-form-after(having,PARTICIPLE)
    act-after-act.5:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) been=PASSIVE cheated=cheat-swindle+PARTICIPLE | T2 once=once , | S Tom=tom | V is=be | T [ now=now ] | C wary=wary | O of=of unusually=unusually cheap=cheap offers=offer-noun .
      also:
      - (V2 T2) , (S V T C O / S V C O T / T S V C O / S T V C O)
      - (S V T C O / S V C O T / T S V C O) , V2 T2
      - S , V2 T2 , V T C O
      - having once been cheated, Tom is now wary of unusually cheap offers.
      not: having been > having be / having being @verb-form-after(having,PARTICIPLE) / have been @after-with(having)
    accompanying-circumstance.1:
      say: S Leo=leo | V ran=run+PAST | P along=along the=DEFINITE platform=platform , | V2@infinitive-first clutching=clutch+PARTICIPLE@accompanying-with(-ing) | O2 his=his ticket=ticket | P2 in=in one=one hand=hand .
      also:
      - V2 O2 P2 , S V P
      - S , V2 O2 P2 , V P
      - Leo ran along the platform, his ticket in one hand.
      - his ticket in one hand, Leo ran along the platform.
      - Leo ran along the platform, ticket in one hand.
      - Leo ran along the platform, one hand clutching his ticket.
      not: clutching > clutch / was clutching @accompanying-with(clutching) / he clutching @shared-subject
    accompanying-circumstance.2:
      say: S we=we | V waited=wait+PAST | O for=for the=DEFINITE last=last bus=bus , | S2 [ our=our ] fingers=finger | C2@complement-after-subject numb=numb@no-verb-be | M2@detail-after-description with=with>because-of cold=cold-noun .
      also:
      - S2 C2 M2 , S V O
      not: our fingers numb > our fingers be numb / our fingers been numb @no-verb-be / our fingers numbly @word-for-this-sense(numb,numbly)
    accompanying-circumstance.3:
      say: S [ the=DEFINITE ] two=two elderly=elderly friends=friend | V sat=sit+PAST | P in=in the=DEFINITE garden=garden , | V2@infinitive-first reminiscing=reminisce+PARTICIPLE@accompanying-with(-ing) | O2 about=about their=their youth=youth .
      also:
      - V2 O2 , S V P
      - S , V2 O2 , V P
      - P , S V V2 O2
      - P V S , V2 O2
      - S V V2 O2 P
      not: reminiscing > reminisce / reminisces @accompanying-with(-ing) / they reminiscing @shared-subject
    accompanying-circumstance.4:
      say: S I=i | V cannot=can+not concentrate=concentrate | O on=on [ my=my ] work=work-noun | L2 with=with@accompanying-with(with) | S2 cars=car | V2 honking=honk+PARTICIPLE | P2 outside=outside-of my=my window=window .
      also:
      - L2 S2 V2 P2 , S V O
      not: honking > honk / to honk @accompanying-with(-ing) / are honking @word-not-needed(are)
    accompanying-circumstance.5:
      say: S [ the=DEFINITE ] passengers=passenger | V left=leave+PAST | O the=DEFINITE stuffy=stuffy train=train , | V2@infinitive-first grumbling=grumble+PARTICIPLE@accompanying-with(-ing) | O2 about=about the=DEFINITE long=long delay=delay .
      also:
      - V2 O2 , S V O
      - S , V2 O2 , V O
      not: grumbling > grumble / grumbles @accompanying-with(-ing) / they grumbling @shared-subject
    story.1:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) closed=close+PARTICIPLE | O2 the=DEFINITE restaurant=restaurant | T2 for=for the=DEFINITE night=night , | S Tom=tom | V heard=hear+PAST | O something=something | V3@infinitive-first rustling=rustle+PARTICIPLE | P3 among=among the=DEFINITE boxes=box .
      clauses: 3=in-O
    story.2:
      say: S he=he | V crept=creep+PAST | P toward=toward the=DEFINITE noise=noise , | S2 his=his heart=heart | V2 pounding=pound-beat+PARTICIPLE | L3 and=and | S3 a=INDEFINITE frying_pan=frying-pan | P3@place-after-subject in=in his=his hand=hand .
      clauses: 3=beside-2
    story.3:
      say: M instead_of=instead-of a=INDEFINITE thief=thief , | S he=he | V found=find+PAST | O a=INDEFINITE stray=stray kitten=kitten | V2@infinitive-first gnawing=gnaw+PARTICIPLE | O2 on=on a=INDEFINITE piece=piece of=of bread=bread .
      clauses: 2=in-O
    story.4:
      say: V2@infinitive-first having=PERFECT+PARTICIPLE@after-with(having) eaten=eat+PARTICIPLE | O2 Tom's=tom+POSSESSIVE best=good+SUPERLATIVE fish=fish , | S the=DEFINITE little=small guest=guest | V fell_asleep=fall-asleep+PAST | P in=in his=his hat=hat .
    story.5:
      say: S the=DEFINITE tiny=tiny gourmet=gourmet | T@adverb-before-verb now=now | V dines=dine | P there=there | Tb every=every evening=evening | L2 and=and | V2 has=PERFECT | T2@frequency-before-verb never=never | V2b paid=pay+PARTICIPLE | O2 a=INDEFINITE bill=bill .
      clauses: 2=main
  questions:
  - What was making the noise? | A kitten. | A thief. | A hedgehog.
  - Where did the visitor fall asleep? | In Tom's hat. | In a box. | In the frying pan.
reports:
  title: Reports
  patterns:
    naming-an-action:
      name: Speaking of an action as a thing
      shape:
      - the …+tion of … V O
      notes: action-as-noun-with(-tion) verb-takes-preposition(restoration,of)
      forms:
      - restore → restoration
      - inspect → inspection
      - suspend → suspension
      - discover → discovery
    formal-links:
      name: Linking ideas formally
      shape:
      - in view of … , S V …
      - owing to … , S V …
      - S V with regard to …
      notes: formal-link-with(in_view_of) fixed-expression(with_regard_to)
  sentences:
    naming-an-action.1:
      say: S the=DEFINITE restoration=restoration@action-as-noun-with(-tion) of=of the=DEFINITE old=old bridge=bridge | V will=FUTURE take=take-time | O at_least=at-least two=two years=year .
      also:
      - restoration of the old bridge will take at least two years.
      - the restoration of the old bridge will take two years at least.
      - restoration of the old bridge will take two years at least.
      - the old bridge restoration will take at least two years.
      not: restoration of > restore of / restored of @action-as-noun-with(restoration) / restoration @word-needed(of)
    naming-an-action.2:
      say: S the=DEFINITE demolition=demolition@action-as-noun-with(-tion) of=of the=DEFINITE theater=theater | V provoked=provoke+PAST | O a=INDEFINITE wave=wave of=of complaints=complaint from=from local=local residents=resident .
      also:
      - demolition of the theater provoked a wave of complaints from local residents.
      - demolition of the theater provoked a wave of complaints from the local residents.
      - the theater demolition provoked a wave of complaints from local residents.
      not: demolition of > demolish of / demolished of @action-as-noun-with(demolition) / demolition @word-needed(of)
    naming-an-action.3:
      say: S regular=regular inspection=inspection@action-as-noun-with(-tion) of=of [ the=DEFINITE ] equipment=equipment | M@adverb-before-verb substantially=substantially | V reduces=reduce | O the=DEFINITE likelihood=likelihood of=of an=INDEFINITE accident=accident .
      also:
      - S V O M
      - the regular inspection of equipment substantially reduces the likelihood of an accident.
      - regular equipment inspection substantially reduces the likelihood of an accident.
      - regular equipment inspection reduces the likelihood of an accident substantially.
      not: regular inspection > regular inspect / regular inspected / regularly inspection @action-as-noun-with(inspection)
    naming-an-action.4:
      say: S our=our collaboration=collaboration@action-as-noun-with(-tion) with=with the=DEFINITE university=university | V led=lead-to+PAST | O to=to [ the=DEFINITE ] discovery=discovery@action-as-noun-with(discovery) of=of a=INDEFINITE new=new species=species .
      also:
      - our university collaboration led to the discovery of a new species.
      not: discovery of > discover of / discovered of @action-as-noun-with(discovery) / discovery @word-needed(of)
    naming-an-action.5:
      say: S the=DEFINITE suspension=suspension@action-as-noun-with(-sion) of=of [ the=DEFINITE ] ferry=ferry service=service-transport | V has=PERFECT left=leave-in-state+PARTICIPLE | O several=a-few villages=village | C completely=completely isolated=isolated .
      also:
      - suspension of the ferry service has left several villages completely isolated.
      - the suspension of the ferry service left several villages completely isolated.
      - the ferry service suspension has left several villages completely isolated.
      - the suspended ferry service has left several villages completely isolated.
      not: suspension of > suspend of / suspended of @action-as-noun-with(suspension) / suspension @word-needed(of)
    formal-links.1:
      say: M in_view_of=in-view-of@formal-link-with(in_view_of) [ the=DEFINITE ] structural=structural damage=damage , | S the=DEFINITE library=library | V will=FUTURE remain=remain | C closed=closed | T indefinitely=indefinitely .
      also:
      - S V (C T) M
      - M , S V T C
      not: in_view_of > in_view_to / on_view_of / in_view @fixed-expression(in_view_of)
    formal-links.2:
      say: S I=i | V am=PROGRESSIVE writing=write | M with_regard_to=with-regard-to@formal-link-with(with_regard_to) the=DEFINITE invoice=invoice | O2 [ that=RELATIVE ] | S2 you=you | V2 sent=send+PAST | T2 last=last-previous week=week .
      clauses: 2=in-M
      not: with_regard_to > with_regard_of / with_regarding / on_regard_to @fixed-expression(with_regard_to)
    formal-links.3:
      say: M owing_to=owing-to@formal-link-with(owing_to) a=INDEFINITE technical=technical malfunction=malfunction , | S we=we | V have=PERFECT had_to=must+PARTICIPLE postpone=postpone | O your=your appointment=appointment .
      also:
      - S V O M
      - owing to a technical malfunction, we had to postpone your appointment.
      - we had to postpone your appointment owing to a technical malfunction.
      not: owing_to > owing_of / owed_to / owing @fixed-expression(owing_to)
    formal-links.4:
      say: M in_accordance_with=in-accordance-with@formal-link-with(in_accordance_with) [ the=DEFINITE ] new=new rules=rule , | S all=all applicants=applicant | V must=must meet=meet-satisfy | O the=DEFINITE same=same criteria=criterion+PLURAL .
      also:
      - S V O , M
      - in accordance with the new rules, applicants must all meet the same criteria.
      - applicants must all meet the same criteria, in accordance with the new rules.
      not: in_accordance_with > in_accordance_of / in_according_with / on_accordance_with @fixed-expression(in_accordance_with)
    formal-links.5:
      say: M in_terms_of=in-terms-of@formal-link-with(in_terms_of) cost=cost-noun , | S the=DEFINITE difference=difference between=between the=DEFINITE two=two options=option | V is=be | C negligible=negligible .
      also:
      - S (M V C / V C M)
      - the difference in terms of cost between the two options is negligible.
      - the cost difference between the two options is negligible.
      not: in_terms_of > in_term_of / on_terms_of / in_terms_to @fixed-expression(in_terms_of)
    story.1:
      say: S Nina's=nina+POSSESSIVE report=report | V showed=show+PAST | L2 that=that-clause | S2 the=DEFINITE removal=removal of=of wild=wild vegetation=vegetation | V2 was=be+PAST | C2 detrimental=detrimental | R2 to=to the=DEFINITE town's=town+POSSESSIVE bees=bee .
      clauses: 2=O
    story.2:
      say: M in_view_of=in-view-of these=this results=result , | S I=i | V recommend=recommend | Vb creating=create+GERUND | O a=INDEFINITE meadow=meadow | P2 where=where+RELATIVE | S2 wildflowers=wildflower | V2 can=can flourish=flourish .
      clauses: 2=in-O
    story.3:
      say: M owing_to=owing-to financial=financial constraints=constraint , | S the=DEFINITE town=town | V could=can+PAST | X@adverb-before-verb only=only | Vb offer=offer | O a=INDEFINITE prize=prize for=for the=DEFINITE garden=garden with=with the=DEFINITE most=most bees=bee .
    story.4:
      say: T after=after a=INDEFINITE methodical=methodical inspection=inspection of=of forty=forty gardens=garden , | S the=DEFINITE judges=judge-contest | V announced=announce+PAST | O their=their decision=decision .
    story.5:
      say: S the=DEFINITE winner=winner | V was=be+PAST | C Omar=omar , | S2 who=RELATIVE | V2 had=PAST_PERFECT | X2@adverb-before-verb simply=simply | V2b forgotten=forget+PARTICIPLE | V2c to=INFINITIVE cut=cut | O2 his=his grass=grass | T2 since=since April=april .
      clauses: 2=in-C
  questions:
  - Why did the town not create a meadow? | It lacked money. | It lacked land. | It doubted the report.
  - Why did Omar win? | He had not cut his grass. | He had planted roses. | He had bought bees.
careful-claims:
  title: Careful claims
  patterns:
    tendencies-and-appearances:
      name: Describing tendencies and appearances
      shape:
      - S tend to V …
      - S appear to V …
      - S be likely to V …
      notes: tendency-with(tend_to) seeming-with(appear_to)
    partial-denial:
      name: Denying only part of an idea
      shape:
      - S V not necessarily C
      - it is not that S V … ; S V …
      - not everything … V C
      notes: partial-denial-with(not_necessarily) word-before-word(not,necessarily)
  sentences:
    tendencies-and-appearances.1:
      say: S people=people with=with sedentary=sedentary jobs=job | V tend=tend@tendency-with(tend_to) | Vb to=INFINITIVE suffer=suffer | O [ from=from ] back=back-body pain=pain and=and fatigue=fatigue .
      also:
      - people with sedentary jobs tend to suffer from fatigue and back pain.
      not: tend to suffer > tend suffer / tend suffering @verb-form-after(tend,INFINITIVE) / are tend to suffer @word-not-needed(are)
    tendencies-and-appearances.2:
      say: S the=DEFINITE new=new medicine=medicine | V appears=seem@seeming-with(appear_to) | Vb to=INFINITIVE alleviate=alleviate | O pain=pain | L2 without=without | V2 causing=cause+GERUND | O2 serious=serious side_effects=side-effect .
      also:
      - L2 V2 O2 , S V Vb O
      - the new medicine appears to alleviate pain without serious side effects.
      not: appears to alleviate > appears alleviate / appears alleviating / appears to alleviates @verb-form-after(appears,INFINITIVE)
    tendencies-and-appearances.3:
      say: S I=i | V tend=tend@tendency-with(tend_to) | Vb to=INFINITIVE trust=trust | O my=my intuition=intuition | L2 when=when-link | S2 I=i | V2 have_to=must decide=decide | M2 quickly=quickly .
      also:
      - L2 S2 V2 M2 , S V Vb O
      - I tend to trust my intuition when I have to quickly decide.
      - when I have to quickly decide, I tend to trust my intuition.
      not: tend to trust > tend trust / tend trusting @verb-form-after(tend,INFINITIVE) / am tend to trust @word-not-needed(am)
    tendencies-and-appearances.4:
      say: S this=this painting=painting | V appears=seem@seeming-with(appear_to) | Vb to=INFINITIVE portray=portray | O a=INDEFINITE family=family of=of peasants=peasant | V2@infinitive-first returning=return+PARTICIPLE | P2 from=from the=DEFINITE fields=field .
      clauses: 2=in-O
      not: appears to portray > appears portray / appears to portrays @verb-form-after(appears,INFINITIVE) / is appeared to portray @seeming-with(appear_to)
    tendencies-and-appearances.5:
      say: S students=student | V are=be | C more=more likely=likely@tendency-with(likely_to) | Vb to=INFINITIVE daydream=daydream | L2 when=when-link | S2 the=DEFINITE lessons=lesson | V2 are=be | C2 long=long and=and monotonous=monotonous .
      also:
      - L2 S2 V2 C2 , S V C Vb
      - students are more likely to daydream when the lessons are monotonous and long.
      - when the lessons are monotonous and long, students are more likely to daydream.
      - students are more likely to daydream when lessons are long and monotonous.
      - students are more likely to daydream when lessons are monotonous and long.
      - when lessons are long and monotonous, students are more likely to daydream.
      - when lessons are monotonous and long, students are more likely to daydream.
      - the students are more likely to daydream when lessons are long and monotonous.
      - when lessons are long and monotonous, the students are more likely to daydream.
      not: likely to daydream > likely daydream / likely for daydream @verb-form-after(likely,INFINITIVE) / probably to daydream @word-for-this-sense(likely,probably)
    partial-denial.1:
      say: S expensive=expensive materials=material | V are=be not=not | X@adverb-after-verb necessarily=necessarily@partial-denial-with(not_necessarily) | C more=more durable=durable | M@standard-after-adjective than=than cheap=cheap ones=PLACEHOLDER>material .
      not: not necessarily > not necessary / no necessarily / not necessity @partial-denial-with(not_necessarily)
    partial-denial.2:
      say: S it=PLACEHOLDER | V is=be not=not@partial-denial-with(it_is_not_that) | L2 that=that-clause | S2 I=i | V2 am=be | C2 cynical=cynical ; | S3 I=i | X3@adverb-before-verb just=simply | V3 need=need | O3 credible=credible evidence=evidence .
      clauses: 2=C 3=main
      also:
      - S3 X3 V3 O3 ; S V L2 S2 V2 C2
      - I am not cynical; I just need credible evidence.
      - not that I am cynical; I just need credible evidence.
      - I am not cynical; it is just that I need credible evidence.
      not: it is not that > it is no that / it is not what @partial-denial-with(it_is_not_that) / is not that @word-needed(it)
    partial-denial.3:
      say: S not=not@partial-denial-with(not_everything) everything=everything | O2 [ that=RELATIVE ] | S2 a=INDEFINITE company=company | V2 can=can | M2@adverb-before-verb legally=legally | V2b do=do | V is=be | C ethical=ethical .
      clauses: 2=in-S
      also:
      - S O2 S2 (V2 V2b M2 / M2 V2 V2b) V C
      not: not everything > no everything / not every / not nothing @partial-denial-with(not_everything)
    partial-denial.4:
      say: S we=we | V are=be not=not | M@detail-before-description entirely=entirely@partial-denial-with(not_entirely) | C convinced=convinced | L2 [ that=that-clause ] | S2 the=DEFINITE advantages=advantage | V2 outweigh=outweigh | O2 the=DEFINITE drawbacks=drawback .
      clauses: 2=O
      also:
      - S V C M L2 S2 V2 O2
      not: are not entirely > are not entire / are no entirely / not are entirely @partial-denial-with(not_entirely)
    partial-denial.5:
      say: S the=DEFINITE most=most knowledgeable=knowledgeable experts=expert | V are=be not=not | T@frequency-after-verb always=always@partial-denial-with(not_always) | C the=DEFINITE best=good+SUPERLATIVE teachers=teacher .
      also:
      - not always are the most knowledgeable experts the best teachers.
      not: are not always > not always are / are no always / do not always @partial-denial-with(not_always)
    story.1:
      say: V2@infinitive-first feeling=feel+PARTICIPLE | C2 apprehensive=apprehensive , | S Leo=leo | V asked=ask-request+PAST | R Sara=sara | O for=for her=her candid=candid opinion=opinion of=of his=his novel's=novel+POSSESSIVE first=first chapter=chapter .
    story.2:
      say: S it=PLACEHOLDER | V is=be not=not | L2 that=that-clause | S2 the=DEFINITE chapter=chapter | V2 is=be | C2 bad=bad , | L3 but=but | S3 your=your heroine=heroine | V3 tends=tend | V3b to=INFINITIVE be=be | C3 terribly=terribly sarcastic=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S that=that | V is=be not=not | X@adverb-after-verb necessarily=necessarily | C a=INDEFINITE flaw=flaw , | L2 since=because | S2 she=she | X2@adverb-before-verb also=also | V2 saves=save | O2 lives=life | T2 every=every day=day .
    story.4:
      say: S Sara=sara | V continued=continue+PAST | Vb reading=read+GERUND | L2 and=and | V2 discovered=discover+PAST | L3 that=that-clause | S3 the=DEFINITE heroine=heroine | V3 had=have+PAST | O3 a=INDEFINITE forgetful=forgetful husband=husband with=with a=INDEFINITE guitar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X@comment-first on_reflection=on-reflection , | S she=she | V appears=seem | Vb to=INFINITIVE be=be | C a=INDEFINITE very=very perceptive=perceptive woman=woman with=with immense=immense patience=patience .
  questions:
  - What does Sara criticize at first? | The heroine's sarcasm. | The slow plot. | The long descriptions.
  - Why does Sara change her mind? | She recognizes herself. | Leo rewrites the chapter. | Omar praises the book.
negotiating:
  title: Negotiating
  patterns:
    setting-terms:
      name: Setting the terms of an agreement
      shape:
      - S V … on condition that S V …
      - S V … , provided that S V …
      notes: provided-with(on_condition_that) present-for-future
    taking-precautions:
      name: Guarding against what could go wrong
      shape:
      - S V … in case S V …
      - S V … ; otherwise , S will V …
      notes: in-case-with(in_case) otherwise-with(otherwise) present-for-future
  sentences:
    setting-terms.1:
      say: S we=we | V will=FUTURE sign=sign | O the=DEFINITE contract=contract | L2 on_condition=on-condition-that@provided-with(on_condition_that) [ that=that-clause ] | S2 you=you | V2 repair=repair | O2 the=DEFINITE plumbing=plumbing .
      also:
      - L2 S2 V2 O2 , S V O
      not: on_condition > in_condition / at_condition / by_condition @fixed-expression(on_condition_that)
    setting-terms.2:
      say: S I=i | V will=FUTURE swap=swap | O shifts=shift | M with=with you=you , | L2 provided=provided-that@provided-with(provided_that) [ that=that-clause ] | S2 you=you | V2 tell=tell | R2 the=DEFINITE manager=manager | T2 beforehand=beforehand .
      also:
      - L2 S2 V2 R2 T2 , S V O M
      not: provided > provide / provides / provided of @provided-with(provided_that)
    setting-terms.3:
      say: S visitors=visitor | V may=may-allowed enter=enter | O the=DEFINITE laboratory=laboratory | L2 on_condition=on-condition-that@provided-with(on_condition_that) [ that=that-clause ] | S2 they=they | V2 comply=comply | O2 with=with [ the=DEFINITE ] safety=safety rules=rule .
      also:
      - L2 S2 V2 O2 , S V O
      - on condition that visitors comply with the safety rules, they may enter the laboratory.
      - the visitors may enter the laboratory on condition that they comply with safety rules.
      not: they comply > they complying / them to comply / to comply @provided-with(on_condition_that)
    setting-terms.4:
      say: S she=she | V bequeathed=bequeath+PAST | O her=her house=house | R to=to the=DEFINITE town=town | L2 on_condition=on-condition-that@provided-with(on_condition_that) [ that=that-clause ] | S2 it=it | V2 become=become+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 a=INDEFINITE library=library .
      also:
      - L2 S2 V2 C2 , S V O R
      - she bequeathed the town her house on condition that it become a library.
      not: it become > it becoming / it to become @demand-takes-form(SUBJUNCTIVE) / become @word-needed(it)
    setting-terms.5:
      say: S the=DEFINITE bank=bank | V will=FUTURE finance=finance-verb | O the=DEFINITE project=project , | L2 provided=provided-that@provided-with(provided_that) [ that=that-clause ] | S2 an=INDEFINITE experienced=experienced engineer=engineer | V2 oversees=oversee@present-for-future | O2 it=it .
      also:
      - L2 S2 V2 O2 , S V O
      - provided that an experienced engineer oversees the project, the bank will finance it.
      not: oversees > overseeing / overseen / will oversees @present-for-future
    taking-precautions.1:
      say: V keep=keep+IMPERATIVE | O a=INDEFINITE copy=copy of=of the=DEFINITE agreement=agreement | L2 in_case=in-case@in-case-with(in_case) | S2 the=DEFINITE contractor=contractor | V2 changes_his_mind=change-mind .
      also:
      - L2 S2 V2 , V O
      not: in_case > in_case of @word-not-needed(of) / on_case / for_case @fixed-expression(in_case)
    taking-precautions.2:
      say: S we=we | V must=must confirm=confirm | O the=DEFINITE booking=booking | T today=today ; | L2 otherwise=otherwise@otherwise-with(otherwise) , | S2 we=we | V2 [ will=FUTURE ] forfeit=forfeit | O2 our=our deposit=deposit .
      clauses: 2=main
      also:
      - T S V O ; L2 , S2 V2 O2
      - S V O T ; S2 V2 O2 L2
      - we must confirm our booking today; otherwise, we will forfeit the deposit.
      - T S V O ; S2 V2 O2 L2
      - we must confirm the booking today; we will otherwise forfeit our deposit.
      not: otherwise > despite / although / whether @otherwise-with(otherwise)
    taking-precautions.3:
      say: S I=i | V have=PERFECT brought=bring+PARTICIPLE | O a_few=a-few samples=sample | L2 in_case=in-case@in-case-with(in_case) | S2 [ the=DEFINITE ] clients=client | V2 want=want | V2b to=INFINITIVE compare=compare | O2 [ the=DEFINITE ] colors=color .
      also:
      - L2 S2 V2 V2b O2 , S V O
      - I brought a few samples in case the clients want to compare the colors.
      - in case the clients want to compare the colors, I brought a few samples.
      not: in_case > in_case of @word-not-needed(of) / on_case / for_case @fixed-expression(in_case)
    taking-precautions.4:
      say: S you=you | V have_to=must haggle=haggle | P at=at this=this market=market ; | L2 otherwise=otherwise@otherwise-with(otherwise) , | S2 you=you | V2 [ will=FUTURE ] pay=pay | O2 twice=twice as=as much=much .
      clauses: 2=main
      also:
      - P , S V ; L2 , S2 V2 O2
      - S V P ; S2 V2 O2 L2
      - P , S V ; S2 V2 O2 L2
      not: otherwise > despite / although / whether @otherwise-with(otherwise)
    taking-precautions.5:
      say: X@courtesy-before-verb please=please | V formulate=formulate+IMPERATIVE | O your=your requirements=requirement | M clearly=clearly ; | L2 otherwise=otherwise@otherwise-with(otherwise) , | X2 there=PLACEHOLDER | V2 will=FUTURE be=be>exist | S2@existing-thing-after-verb misunderstandings=misunderstanding | T2 from=from the=DEFINITE outset=outset .
      clauses: 2=main
      also:
      - (X V O M / X M V O / V O M , X) ; L2 , (X2 V2 S2 T2 / T2 X2 V2 S2)
      - (X V O M / X M V O / V O M , X) ; X2 V2 S2 T2 L2
      not: otherwise > despite / although / whether @otherwise-with(otherwise)
    story.1:
      say: S Mia=mia | V wanted=want+PAST | Vb to=INFINITIVE rent=rent-verb | O Mr._Silva's=mr-silva+POSSESSIVE empty=empty workshop=workshop | L2 but=but | V2 feared=fear-verb+PAST | S3 the=DEFINITE price=price | V3 would=FUTURE+PAST be=be | C3 prohibitive=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S she=she | V prepared=prepare+PAST | O an=INDEFINITE elaborate=elaborate speech=speech | L2 in_case=in-case | S2 she=she | V2 had_to=must+PAST haggle=haggle | M2 with=with him=he .
    story.3:
      say: S you=you | V can=may-allowed use=use | O it=it | M for_free=for-free , | L2 on_condition=on-condition-that that=that-clause | S2 you=you | V2 drink=drink | O2 tea=tea | M2 with=with me=i | T2 on=on Sundays=sunday .
    story.4:
      say: S you=you | V must=must let=let | O me=i | Vb bring=bring | Ob the=DEFINITE cake=cake ; | L2 otherwise=otherwise , | S2 I=i | V2 cannot=can+not accept=accept | O2 your=your offer=offer-noun .
      clauses: 2=main
    story.5:
      say: S their=their Sunday=sunday tea=tea | V became=become+PAST | C the=DEFINITE only=only-adj appointment=appointment | M2@relative-word-first for=for which=RELATIVE | S2 Mia=mia | V2 was=be+PAST | T2@frequency-after-verb never=never | C2 late=late .
      clauses: 2=in-C
  questions:
  - What does Mr. Silva want in return? | Company on Sundays. | Help in the garden. | A small rent.
  - What does Mia insist on? | Bringing the cake. | Painting the walls. | Signing a contract.
drama:
  title: Drama
  patterns:
    instant-succession:
      name: One event right after another
      shape:
      - no sooner had S V … than S V …
      - hardly had S V … when S V …
      - S had barely V … when S V …
      notes: as-soon-as-with(no_sooner) verb-before-subject-after(no_sooner) fixed-pair(no_sooner,than)
    not-until-then:
      name: Stressing how late something happens
      shape:
      - only after … did S V …
      - not until … did S V …
      - S will not V until …
      notes: only-after-with(only_after) verb-before-subject-after(not_until)
  sentences:
    instant-succession.1:
      say: T@emphasis-first no_sooner=no-sooner@as-soon-as-with(no_sooner) | V@verb-before-subject-after(no_sooner) had=PAST_PERFECT | S@subject-after-verb we=we | Vb climbed=climb+PARTICIPLE | P into=into the=DEFINITE canoe=canoe | L2 than=than | S2 it=it | V2 began=begin+PAST | V2b to=INFINITIVE sink=sink-verb .
      also:
      - S V T Vb P L2 S2 V2 V2b
      not: had we climbed > we had climbed / we climbed @verb-before-subject-after(no_sooner) / had we climb @verb-form-after(had,PARTICIPLE)
    instant-succession.2:
      say: T@emphasis-first no_sooner=no-sooner@as-soon-as-with(no_sooner) | V@verb-before-subject-after(no_sooner) had=PAST_PERFECT | S@subject-after-verb the=DEFINITE storm=storm | Vb reached=reach+PARTICIPLE | O the=DEFINITE town=town | L2 than=than | S2 the=DEFINITE lights=light-lamp | V2 began=begin+PAST | V2b to=INFINITIVE flicker=flicker .
      also:
      - S V T Vb O L2 S2 V2 V2b
      not: than > that / then / as @fixed-pair(no_sooner,than)
    instant-succession.3:
      say: T@emphasis-first hardly=hardly@as-soon-as-with(hardly) | V@verb-before-subject-after(hardly) had=PAST_PERFECT | S@subject-after-verb I=i | Vb opened=open+PARTICIPLE | O the=DEFINITE gate=gate | L2 when=when-link | S2 a=INDEFINITE ferocious=ferocious goose=goose | V2 attacked=attack+PAST | O2 [ me=i ] .
      also:
      - S V T Vb O L2 S2 V2 O2
      - S T V Vb O L2 S2 V2 O2
      not: had I opened > I had opened / I opened @verb-before-subject-after(hardly) / had I open @verb-form-after(had,PARTICIPLE)
    instant-succession.4:
      say: T@emphasis-first no_sooner=no-sooner@as-soon-as-with(no_sooner) | V@verb-before-subject-after(no_sooner) had=PAST_PERFECT | S@subject-after-verb they=they | Vb bought=buy+PARTICIPLE | O [ the=DEFINITE ] shares=share-stock | L2 than=than | S2 the=DEFINITE price=price | V2 plummeted=plummet+PAST .
      also:
      - S V T Vb O L2 S2 V2
      not: had they bought > they had bought / they bought @verb-before-subject-after(no_sooner) / had they buy @verb-form-after(had,PARTICIPLE)
    instant-succession.5:
      say: S Tom=tom | V had=PAST_PERFECT | T@adverb-before-verb barely=barely@as-soon-as-with(barely) | Vb put=put+PARTICIPLE | O the=DEFINITE fish=fish | P on=on the=DEFINITE table=table | L2 when=when-link | S2 the=DEFINITE cat=cat | V2 pounced=pounce+PAST | P2 [ on=on it=it ] .
      also:
      - T V S Vb O P L2 S2 V2 P2
      - S T V Vb O P L2 S2 V2 P2
      not: when > that / while / during @fixed-pair(barely,when)
    not-until-then.1:
      say: L2 only=only@only-after-with(only_after) after=after | S2 I=i | V2 had=PAST_PERFECT paid=pay+PARTICIPLE | V@verb-before-subject-after(only_after) did=AUXILIARY+PAST | S@subject-after-verb I=i | Vb realize=realize | C3@opener-first(how) how=how naive=naive | S3 I=i | V3 had=PAST_PERFECT been=be+PARTICIPLE .
      clauses: 3=O
      also:
      - only after I paid did I realize how naive I had been.
      not: did I realize > I did realize / realize I @verb-before-subject-after(only_after) / did I realizing @plain-verb-with(did)
    not-until-then.2:
      say: L2 not=not until=until@only-after-with(not_until) | S2 the=DEFINITE fog=fog | V2 cleared=clear-disperse+PAST | V@verb-before-subject-after(not_until) did=AUXILIARY+PAST | S@subject-after-verb we=we | Vb see=see | O the=DEFINITE silhouette=silhouette of=of the=DEFINITE castle=castle .
      also:
      - we did not see the silhouette of the castle until the fog cleared.
      - until the fog cleared, we did not see the silhouette of the castle.
      - not until the fog cleared did we see the castle silhouette.
      not: did we see > we saw / we did see @verb-before-subject-after(not_until) / did we saw @plain-verb-with(did)
    not-until-then.3:
      say: T@emphasis-first only=only@only-after-with(only_after) after=after a=INDEFINITE long=long investigation=investigation | V@verb-before-subject-after(only_after) did=AUXILIARY+PAST | S@subject-after-verb the=DEFINITE director=director | Vb admit=admit | Vc [ to=to ] taking=take+GERUND | O bribes=bribe .
      not: did the director admit > the director did admit / admit the director @verb-before-subject-after(only_after) / did the director admitting @plain-verb-with(did)
    not-until-then.4:
      say: S these=this seeds=seed | V will=FUTURE not=not sprout=sprout | L2 until=until@until-with(until) | S2 the=DEFINITE soil=soil | V2 is=be | C2 warm=warm enough=enough .
      also:
      - L2 S2 V2 C2 , S V
      - not until the soil is warm enough will these seeds sprout.
      not: soil is > soil will be / soil being @present-for-future / soil is not @word-not-needed(not)
    not-until-then.5:
      say: L2 only=only@only-after-with(only_when) when=when-link | S2 you=you-plural | V2 reach=reach | O2 the=DEFINITE summit=summit | V@verb-before-subject-after(only_when) will=FUTURE | S@subject-after-verb you=you-plural | Vb see=see | O the=DEFINITE whole=whole panorama=panorama .
      also:
      - S V Vb O L2 S2 V2 O2
      - you will only see the whole panorama when you reach the summit.
      not: will you see > you will see / will see you @verb-before-subject-after(only_when) / will you seeing @plain-verb-with(will)
    story.1:
      say: T@emphasis-first no_sooner=no-sooner | V@verb-before-subject-after(no_sooner) had=PAST_PERFECT | S@subject-after-verb Leo=leo | Vb reached=reach+PARTICIPLE | O the=DEFINITE bridge=bridge | L2 than=than | S2 he=he | V2 saw=see+PAST | O2 a=INDEFINITE small=small hand=hand | P2 in=in the=DEFINITE river=river .
    story.2:
      say: S he=he | M@adverb-before-verb instinctively=instinctively | V plunged=plunge+PAST | P into=into the=DEFINITE icy=icy water=water | L2 and=and | V2 fought=fight+PAST | M2 fiercely=fiercely | O2 against=against the=DEFINITE current=current-water .
      clauses: 2=main
    story.3:
      say: L2 only=only after=after | S2 he=he | V2 had=PAST_PERFECT swum=swim+PARTICIPLE | P2 back=back | V@verb-before-subject-after(only_after) did=AUXILIARY+PAST | S@subject-after-verb he=he | Vb notice=notice | L3 that=that-clause | S3 he=he | V3 had=PAST_PERFECT rescued=rescue+PARTICIPLE | O3 a=INDEFINITE large=large doll=doll .
      clauses: 3=O
    story.4:
      say: S the=DEFINITE situation=situation | V seemed=seem+PAST | C ludicrous=ludicrous | L2 until=until | S2 Sara's=sara+POSSESSIVE little=small daughter=daughter | V2 came=come+PAST | V2b running=run+PARTICIPLE | P2 toward=toward him=he | M2 in=in tears=tear .
    story.5:
      say: S she=she | V has=PERFECT been=PROGRESSIVE searching=search | O for=for that=that doll=doll | T all=all day=day , | L2 so=so | S2 you=you | V2 are=be | T2 now=now | C2 her=her hero=hero .
      clauses: 2=main
  questions:
  - What did Leo pull out of the river? | A doll. | A child. | A dog.
  - Who was made happiest by the rescue? | Sara's daughter. | Tom's younger sister. | Mia's boss.
likeness:
  title: Likeness
  patterns:
    imagined-likeness:
      name: Comparing with something imagined
      shape:
      - S V … as if S were C
      - S V … as if S had V …
      notes: as-if-with(as_if) past-form-for-unreal
      forms:
      - are → were
      - knew → had known
    drawing-a-parallel:
      name: Drawing a parallel
      shape:
      - just as S V … , so S V …
      - S V … , just as S V …
      notes: just-as-with(just_as) correlative-opens-main(so)
  sentences:
    imagined-likeness.1:
      say: S he=he | V talks=talk | R to=to his=his colleagues=colleague | L2 as_if=as-if@as-if-with(as_if) | S2 they=they | V2 were=be+SUBJUNCTIVE@past-form-for-unreal | C2 [ his=his ] subordinates=subordinate .
      not: as_if they were > as_if were they / how_if they were @as-if-with(as_if) / as_if they being @past-form-for-unreal
    imagined-likeness.2:
      say: S she=she | V smiled=smile+PAST | M smugly=smugly , | L2 as_if=as-if@as-if-with(as_if) | S2 she=she | V2 had=PAST_PERFECT known=know+PARTICIPLE | O2 the=DEFINITE answer=answer-noun | T2 from=from the=DEFINITE beginning=beginning .
      also:
      - S (V M) , L2 (S2 V2 O2 T2 / T2 S2 V2 O2)
      - L2 S2 V2 O2 T2 , S (V M)
      - she smiled smugly, as if she knew the answer from the beginning.
      - she smugly smiled, as if she knew the answer from the beginning.
      not: had known > had knew / had know @verb-form-after(had,PARTICIPLE) / would known @unreal-past-with(had)
    imagined-likeness.3:
      say: M why=why | V are=PROGRESSIVE | S you=you | Vb looking=look | O at=at me=i | L2 as_if=as-if@as-if-with(as_if) | S2 I=i | V2 had=PAST_PERFECT said=say+PARTICIPLE | O2 something=something insensitive=insensitive ?
      also:
      - why are you looking at me as if I said something insensitive?
      not: I had said > I had say @verb-form-after(had,PARTICIPLE) / I would said @unreal-past-with(had) / had I said @as-if-with(as_if)
    imagined-likeness.4:
      say: S the=DEFINITE old=old washing_machine=washing-machine | V rumbles=rumble | L2 as_though=as-if@as-if-with(as_though) | S2 a=INDEFINITE train=train | V2 were=PROGRESSIVE+SUBJUNCTIVE@past-form-for-unreal passing=pass | P2 through=through the=DEFINITE kitchen=kitchen .
      also:
      - L2 S2 V2 P2 , S V
      not: as_though > as_although / like_though / so_though @fixed-expression(as_though)
    imagined-likeness.5:
      say: S we=we | V use=use | O water=water | L2 as_if=as-if@as-if-with(as_if) | S2 the=DEFINITE resources=resource of=of our=our planet=planet | V2 were=be+SUBJUNCTIVE@past-form-for-unreal | C2 limitless=limitless .
      not: were > be / being / been @past-form-for-unreal
    drawing-a-parallel.1:
      say: L2 just_as=just-as@just-as-with(just_as) | S2 a=INDEFINITE runner=runner | V2 needs=need | O2 stamina=stamina , | L@correlative-opens-main(so) [ so=thus ] | S a=INDEFINITE writer=writer | V needs=need | O patience=patience .
      also:
      - a writer needs patience, just as a runner needs stamina.
      - just as a runner needs stamina, just so a writer needs patience.
      not: just_as > just_so / same / such @just-as-with(just_as)
    drawing-a-parallel.2:
      say: L2 just_as=just-as@just-as-with(just_as) | S2 a=INDEFINITE song=song | V2 can=can evoke=evoke | O2 memories=memory-recollection , | L@correlative-opens-main(so) so=thus | V@verb-before-subject-after(so) can=can@repeat-left-out | S@subject-after-verb a=INDEFINITE familiar=familiar smell=smell-noun .
      also:
      - a familiar smell can evoke memories, just as a song can.
      - L2 S2 V2 O2 , L S V
      - just as a song can, a familiar smell can evoke memories.
      not: so can > such can / so_that can @fixed-pair(just_as,so) / so can it @word-not-needed(it)
    drawing-a-parallel.3:
      say: L2 just_as=just-as@just-as-with(just_as) | S2 parasites=parasite | V2 weaken=weaken | O2 a=INDEFINITE tree=tree , | L@correlative-opens-main(so) [ so=thus ] | S deceit=deceit | V weakens=weaken | O a=INDEFINITE friendship=friendship .
      also:
      - deceit weakens a friendship, just as parasites weaken a tree.
      not: so > than / so_that / how @fixed-pair(just_as,so)
    drawing-a-parallel.4:
      say: L2 just_as=just-as@just-as-with(just_as) | S2 I=i | V2 learned=learn+PAST | P2 from=from my=my predecessor=predecessor , | L@correlative-opens-main(so) so=thus | S you=you | V will=FUTURE learn=learn | P from=from me=i .
      also:
      - you will learn from me, just as I learned from my predecessor.
      - just as I learned from my predecessor, so will you learn from me.
      - just as I learned from my predecessor, you will learn from me.
      not: so > such / than / so_that @fixed-pair(just_as,so)
    drawing-a-parallel.5:
      say: S children=child | V rely=rely | O on=on [ their=their ] parents=parent | M for=for reassurance=reassurance , | L2 just_as=just-as@just-as-with(just_as) | S2 plants=plant | V2 rely=rely | O2 on=on light=light .
      also:
      - L2 S2 V2 O2 , S V O M
      - (M S V O / S V M O) , L2 S2 V2 O2
      - L2 S2 V2 O2 , S V M O
      not: just_as > such_as / just_than / alike @just-as-with(just_as)
    story.1:
      say: S Tom's=tom+POSSESSIVE new=new apprentice=apprentice | V stared=stare+PAST | O at=at her=her burned=burn+PARTICIPLE sauce=sauce | L2 as_if=as-if | S2 the=DEFINITE world=world | V2 had=PAST_PERFECT ended=end-verb+PARTICIPLE .
    story.2:
      say: L2 just_as=just-as | S2 a=INDEFINITE child=child | V2 learns=learn | V2b to=INFINITIVE walk=walk | M2 by=by falling=fall+GERUND , | L@correlative-opens-main(so) so=thus | S a=INDEFINITE cook=cook-noun | V learns=learn | M through=through mistakes=mistake .
    story.3:
      say: S he=he | V took_out=take-out+PAST | O a=INDEFINITE completely=completely black=black pan=frying-pan , | V2@infinitive-first holding=hold+PARTICIPLE | O2 it=it | L3 as_if=as-if | S3 it=it | V3 were=be+SUBJUNCTIVE | C3 a=INDEFINITE precious=precious gem=gem .
      clauses: 3=under-2
    story.4:
      say: S I=i | V burned=burn+PAST | O this=this | T on=on my=my first=first day=day as=as a=INDEFINITE cook=cook-noun , | L2 and=and | S2 the=DEFINITE firefighters=firefighter | V2 had_to=must+PAST come=come | T2 twice=twice .
      clauses: 2=main
    story.5:
      say: S she=she | V laughed=laugh+PAST | L2 and=and | V2 started=begin+PAST | T2 again=again , | L3 and=and | T3 now=now | S3 two=two black=black pans=frying-pan | V3 hang=hang | P3 above=over the=DEFINITE stove=stove .
      clauses: 2=main 3=main
  questions:
  - Why was the apprentice upset? | She had burned a sauce. | She had broken a plate. | Tom had shouted at her.
  - Who had ruined the old pan? | Tom. | Omar. | Nina.
degrees:
  title: Degrees
  patterns:
    even-less-likely:
      name: Ruling out something even less likely
      shape:
      - S cannot V O , let alone O
      - S can barely V … , let alone V …
      - S never V … , much less V …
      notes: let-alone-with(let_alone) parallel-halves
    correcting-an-impression:
      name: Correcting a false impression
      shape:
      - far from V+ing … , S V …
      - S V not so much … as …
      notes: far-from-with(far_from) verb-form-after(far_from,GERUND) not-so-much-with(not_so_much)
      forms:
      - be → far from being
      - save → far from saving
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V can=can | M@adverb-before-verb barely=barely | Vb boil=boil | O an=INDEFINITE egg=egg , | L2 let_alone=let-alone@let-alone-with(let_alone) | V2 prepare=prepare | O2 an=INDEFINITE elaborate=elaborate dinner=dinner .
      also:
      - S M V Vb O , L2 V2 O2
      not: let_alone prepare > let_alone to prepare / let_alone prepares @plain-verb-with(can) / let_alone not prepare @word-not-needed(not)
    even-less-likely.2:
      say: S I=i | V do=AUXILIARY not=not have=have | O time=time | V2@infinitive-first to=INFINITIVE read=read | O2 the=DEFINITE synopsis=synopsis , | O2b let_alone=let-alone@let-alone-with(let_alone) the=DEFINITE whole=whole screenplay=screenplay .
      clauses: 2=in-O
      not: let_alone > let_only / left_alone @fixed-expression(let_alone) / let_alone not @word-not-needed(not)
    even-less-likely.3:
      say: S we=we | V cannot=can+not afford=afford | O a=INDEFINITE suburban=suburban apartment=apartment , | Ob let_alone=let-alone@let-alone-with(let_alone) a=INDEFINITE house=house on=on the=DEFINITE waterfront=waterfront .
      also:
      - we cannot afford a suburban apartment, let alone a waterfront house.
      not: let_alone > let_only / letting_alone @fixed-expression(let_alone) / let_alone of @word-not-needed(of)
    even-less-likely.4:
      say: S even=even a=INDEFINITE professional=professional-noun | V could=can+CONDITIONAL not=not work=work | M with=with such=such precision=precision , | Sb@long-phrase-last let_alone=let-alone@let-alone-with(let_alone) an=INDEFINITE amateur=amateur .
      also:
      - S , Sb , V M
      - not even a professional could work with such precision, let alone an amateur.
      - not even a professional, let alone an amateur, could work with such precision.
      not: let_alone > let_only / left_alone @fixed-expression(let_alone) / let_alone not @word-not-needed(not)
    even-less-likely.5:
      say: S he=he | T@frequency-before-verb never=never | V showed=show+PAST | O [ any=any ] remorse=remorse , | L2 much_less=let-alone@let-alone-with(much_less) | V2 apologized=apologize+PAST | M2 for=for his=his inexcusable=inexcusable behavior=behavior .
      not: much_less > much_fewer / very_less / much_least @fixed-expression(much_less)
    correcting-an-impression.1:
      say: L2 far_from=far-from@far-from-with(far_from) | V2 being=be+GERUND | C2 hostile=hostile , | S the=DEFINITE villagers=villager | V invited=invite+PAST | O us=we | Vb to=INFINITIVE share=share | Ob their=their meal=meal .
      also:
      - S , L2 V2 C2 , V O Vb Ob
      - far from hostile, the villagers invited us to share their meal.
      - the villagers, far from hostile, invited us to share their meal.
      not: being > be / to be / been @verb-form-after(far_from,GERUND)
    correcting-an-impression.2:
      say: S the=DEFINITE value=value of=of this=this ring=ring | V is=be | C not=not so_much=so-degree+much@not-so-much-with(not_so_much) financial=financial | Cb as=as sentimental=sentimental .
      also:
      - the value of this ring is not financial so much as sentimental.
      not: as > that / like / how @fixed-pair(not_so_much,as)
    correcting-an-impression.3:
      say: L2 far_from=far-from@far-from-with(far_from) | V2 saving=save-economize+GERUND | O2 time=time , | S these=this bureaucratic=bureaucratic procedures=procedure | V complicate=complicate | O our=our work=work-noun | M enormously=enormously .
      also:
      - L2 V2 O2 , S M V O
      - S , L2 V2 O2 , (V O M / M V O)
      not: saving > save / to save / saved @verb-form-after(far_from,GERUND)
    correcting-an-impression.4:
      say: S her=her success=success | V comes=come | M not=not so_much=so-degree+much@not-so-much-with(not_so_much) from=from luck=luck | Mb as=as [ from=from ] conscientious=conscientious work=work-noun .
      also:
      - her success comes not from luck so much as from conscientious work.
      not: as > that / like / how @fixed-pair(not_so_much,as)
    correcting-an-impression.5:
      say: L2 far_from=far-from@far-from-with(far_from) | V2 being=be+GERUND | C2 superficial=superficial , | S your=your book=book | V raises=raise-question | O profound=profound questions=question about=about injustice=injustice .
      also:
      - S , L2 V2 C2 , V O
      - far from superficial, your book raises profound questions about injustice.
      - your book, far from superficial, raises profound questions about injustice.
      not: being > be / to be / been @verb-form-after(far_from,GERUND)
    story.1:
      say: T before=before her=her first=first public=public lecture=lecture , | S Nina=nina | V could=can+PAST not=not relax=relax , | L2 let_alone=let-alone | V2 sleep=sleep .
    story.2:
      say: S I=i | V am=be | C afraid=afraid | O not=not so_much=so-degree+much of=of speaking=speak+GERUND | Ob as=as of=of that=that eccentric=eccentric professor's=professor+POSSESSIVE questions=question .
    story.3:
      say: X@comment-first to=to her=her dismay=dismay , | S the=DEFINITE professor=professor | V frowned=frown+PAST | T throughout=throughout the=DEFINITE lecture=lecture | L2 and=and | T2 then=then | V2 raised=raise+PAST | O2 his=his hand=hand .
      clauses: 2=main
    story.4:
      say: L2 far_from=far-from | V2 criticizing=criticize+GERUND | O2 her=her research=research , | S he=he | V called=call-name+PAST | O it=it | C insightful=insightful | L3 and=and | V3 offered=offer+PAST | V3b to=INFINITIVE collaborate=collaborate .
      clauses: 3=main
    story.5:
      say: S he=he | V had=PAST_PERFECT been=PROGRESSIVE frowning=frown | L2 only=only because=because | S2 he=he | V2 had=PAST_PERFECT left=leave-behind+PARTICIPLE | O2 his=his glasses=glasses | P2 on=on the=DEFINITE train=train .
  questions:
  - What did the professor offer to do? | Work with Nina. | Publish her lecture. | Correct her mistakes.
  - Why had the professor been frowning? | He did not have his glasses. | He could not hear well. | He had a headache.
