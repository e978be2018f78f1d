emphasis:
  title: Nadruk
  patterns:
    singling-out:
      name: Iets of iemand eruit lichten
      shape:
        - het is C die … V
        - S is degene die … V
        - juist S V …
      notes: single-out-with(het_is) single-out-with(juist) verb-last-in-subclause
      forms: Nina vond het → het was Nina die het vond
    leading-up:
      name: Naar de kern toewerken
      shape:
        - wat S … V , is …
        - het enige wat S … V , is …
      notes: lead-up-with(wat) verb-last-in-subclause verb-first-after-clause
      forms: ik heb rust nodig → wat ik nodig heb, is rust
  sentences:
    singling-out.1:
      say: S het=it@single-out-with(het_was) | V was=be+PAST | C Nina=nina | S2 die=RELATIVE | O2 het=DEFINITE fossiel=fossil | P2 bij=at>near de=DEFINITE oude=old brug=bridge | V2 vond=find+PAST .
      clauses: 2=in-C
      also: (S V C / C V S) S2 (O2 (P2 V2) / P2 O2 V2)
      not: die > wie @word-for-this-sense(die,wie) / dat / wat @word-agrees-with(die,Nina)
    singling-out.2:
      say: X@particle-before-focus(juist) juist=precisely+FOCUS@single-out-with(juist) | S de=DEFINITE eenvoud=simplicity van=of dit=this ontwerp=design | V maakt=make | O het=it | C zo=so-degree mooi=beautiful .
      also: S V O X C
    singling-out.3:
      say: S u=you:u+POLITE | V was=be+PAST | C degene=that:degene@single-out-with(degene_die) | S2 die=RELATIVE | O2 me=i | V2 geruststelde=reassure+PAST | L3 toen=when-link:toen | S3 ik=i | O3 de=DEFINITE studio=studio | V3 wilde=want+PAST sluiten=close .
      clauses: 2=in-C 3=under-2
      also:
        - L3 S3 O3 V3 , V S C S2 O2 V2
        - C S2 O2 V2 L3 S3 O3 V3 , V S
        - S V C S2 O2 , L3 S3 O3 V3 , V2
        - u was degene die me geruststelde toen ik de studio sluiten wilde.
      not: die me geruststelde > wie me geruststelde @word-for-this-sense(die,wie) / die geruststelde me @verb-last-in-subclause / me geruststelde @word-needed(die)
    singling-out.4:
      say: S het=it@single-out-with(het_was) | V was=be+PAST | P in=in Tokio=tokyo | L2 dat=that-clause | S2 we=we | T2 voor_het_eerst=first-time | O2 aan=on:aan een=INDEFINITE groot=large project=project | V2 samenwerkten=collaborate+PAST .
      also: (S V P / P V S) L2 S2 T2 (O2 V2)
      not: dat we > die we / wat we @that-clause-with(dat) / we @word-needed(dat)
    singling-out.5:
      say: S het=it@single-out-with(het_is) | V is=be | C zijn=his sarcasme=sarcasm , | X@aside-after-phrase niet=not zijn=his kritiek=criticism , | S2 dat=RELATIVE@noun-gender(sarcasme,NEUTER) | O2 zijn=his collega's=colleague | V2 kwetst=offend:kwetsen .
      clauses: 2=in-C
      also:
        - S V C S2 O2 V2 , X
        - (C V S , X , / C , X , V S) S2 O2 V2
        - C V S S2 O2 V2 , X
        - zijn sarcasme, niet zijn kritiek, kwetst zijn collega's.
        - zijn sarcasme kwetst zijn collega's, niet zijn kritiek.
    leading-up.1:
      say: O2@opener-first(wat) wat=what@lead-up-with(wat) | S2 ik=i | V2 nodig=need+PART heb=need , | V is=be | C een=INDEFINITE ruime=spacious kamer=room met=with goede=good ventilatie=ventilation .
      clauses: 2=S
      also: C V O2 S2 V2
      not: wat ik nodig heb > wat heb ik nodig @verb-last-in-subclause / dat ik nodig heb / die ik nodig heb @lead-up-with(wat)
    leading-up.2:
      say: O2@opener-first(wat) wat=what@lead-up-with(wat) | S2 we=we | M2 het=DEFINITE meest=most | P2 in=in>about Nina=nina | V2 bewonderen=admire , | V is=be | C haar=her veerkracht=resilience in=in moeilijke=difficult tijden=times-period .
      clauses: 2=S
      also:
        - O2 S2 (P2 M2-V2) , V C
        - C V O2 S2 (M2 (P2 V2) / P2 M2 V2)
    leading-up.3:
      say: S2@opener-first(wat) wat=what@lead-up-with(wat) | R2 [ de=DEFINITE ] onderzoekers=researcher | V2 zorgen=worry-someone+PART baart=worry-someone , | V is=be | C het=DEFINITE verlies=loss van=of biodiversiteit=biodiversity in=in onze=our rivieren=river .
      clauses: 2=S
      also: C V S2 R2 V2
      not: wat > dat / die / welke @lead-up-with(wat)
    leading-up.4:
      say: S het=DEFINITE enige=only-adj>all@lead-up-with(het_enige_wat) | O2 wat=RELATIVE | S2 ik=i | T2 na=after een=INDEFINITE saaie=tedious vergadering=meeting | V2 wil=want , | V is=be | C een=INDEFINITE verfrissende=refreshing wandeling=walk-noun .
      clauses: 2=in-S
      also:
        - S O2 S2 V2 T2 , V C
        - C V S O2 S2 (T2 V2)
        - T2 V (C S-O2-S2-V2)
      not: het enige wat > het enige die @relative-with(wat) / het alleen wat @word-for-this-sense(enige,alleen) / het enige @word-needed(wat)
    leading-up.5:
      say: O2@opener-first(wat) wat=what@lead-up-with(wat) | S2 u=you:u+POLITE | T2 eerst=first-adv | V2 moet=must>should | V2b doen=do , | V is=be | O3 alle=all>every apparaten=appliance | P3 in=in de=DEFINITE keuken=kitchen | V3 loskoppelen=unplug+INFINITIVE .
      clauses: 2=S 3=C
      also:
        - O2 S2 T2 (V2 V2b) , V (O3 P3) V3
        - O3 P3 V3 V O2 S2 T2 (V2 V2b)
        - O2 S2 T2 (V2 V2b) , V O3 V3 P3
    story.1:
      say: T elke=every ochtend=morning | V ontdekte=discover+PAST | S meneer_Silva=mr-silva | L2 dat=that-clause | X2@existence-with(er) er=PLACEHOLDER | T2 weer=again>other | S2 een=INDEFINITE zaailing=seedling | P2 uit=from:uit zijn=his tuin=garden | V2 was=AUXILIARY+PAST verdwenen=disappear+PARTICIPLE .
      clauses: 2=O
    story.2:
      say: S ik=i | V weet=know>be | M zeker=certain | L2 dat=that-clause | S2 het=it | C2 uw=your:uw+POLITE hond=dog | V2 is=be | S3 die=RELATIVE | O3 mijn=my groenten=vegetable | V3 vernielt=destroy:vernielen .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V stemde=agree-consent:instemmen+PAST | X@verb-takes-preposition(instemmen,met) er=there:er>it | M met_tegenzin=reluctantly | Vb mee=with in=agree-consent:instemmen+PART | L2 om=LINKER | T2 een=INDEFINITE frisse=chilly nacht=night lang=long>spend-time | M2 met=with hem=he | O2 de=DEFINITE tuin=garden | V2 te=INFINITIVE bewaken=watch:bewaken .
      clauses: 2=O
    story.4:
      say: O2@opener-first(wat) wat=what | S2 ze=they | T2 om=at:om middernacht=midnight | V2 zagen=see+PAST , | V was=be+PAST | C een=INDEFINITE leger=army slakken=snail | S3 dat=RELATIVE | P3 richting=toward de=DEFINITE sla=lettuce | V3 marcheerde=march-verb+PAST .
      clauses: 2=S 3=in-C
    story.5:
      say: T de=DEFINITE volgende=next dag=day | V kreeg=get+PAST>receive | S de=DEFINITE hond=dog | O officiële=formal:officieel excuses=apology:het_excuus en=and een=INDEFINITE enorm=enormous bot=bone .
  questions:
    - Waardoor werden de groenten vernield? | Door slakken. | Door duiven. | Door Toms hond.
    - Wat kreeg de hond behalve excuses? | Een bot. | Een bal. | Een deken.

whatever-happens:
  title: Wat er ook gebeurt
  patterns:
    no-matter-how:
      name: Zeggen dat de mate niet uitmaakt
      shape: hoe C S ook V , S V …
      notes: no-matter-with(hoe) fixed-pair(hoe,ook) subject-first
      forms: ze is moe → hoe moe ze ook is
    covering-every-case:
      name: Alle mogelijke gevallen dekken
      shape:
        - wat S ook V , S V …
        - of S nu … V of niet , S V …
      notes: no-matter-with(ook) whether-or-not-with(of) subject-first
      forms:
        - wat → wat er ook gebeurt
        - waar → waar ze ook is
  sentences:
    no-matter-how.1:
      say: C2@opener-first(hoe) hoe=how@no-matter-with(hoe) moe=tired | S2 Sara=sara | X2@fixed-pair(hoe,ook) ook=also>no-matter | V2 is=be , | S ze=she | V is=be | T altijd=always | C tactvol=tactful | R tegen=against>with haar=her patiënten=patient .
      also:
        - C2 S2 X2 V2 , S V R T C
        - Sara is altijd tactvol tegen haar patiënten, hoe moe ze ook is.
        - hoe moe ze ook is, Sara is altijd tactvol tegen haar patiënten.
        - Sara is, hoe moe ze ook is, altijd tactvol tegen haar patiënten.
        - Sara is tegen haar patiënten altijd tactvol, hoe moe ze ook is.
      not: moe Sara ook is > Sara ook moe is @opener-first(hoe) / moe is Sara ook @verb-last-in-subclause / moe Sara zelfs is @fixed-pair(hoe,ook)
    no-matter-how.2:
      say: M2@opener-first(hoezeer) hoezeer=how+much@no-matter-with(hoezeer) | S2 je=you | O2 me=i | X2@fixed-pair(hoezeer,ook) ook=also>no-matter | V2 vleit=flatter , | S ik=i | V leen=lend | R je=you | O mijn=my auto=car | X niet=not .
      also:
        - (S V R O / O V S R) X , M2 S2 O2 X2 V2
        - M2 S2 O2 X2 V2 , O V S R X
        - (M2 S2 O2 X2 V2 , S V R X O / S V R X O , M2 S2 O2 X2 V2)
    no-matter-how.3:
      say: T2@opener-first(hoe) hoe=how@no-matter-with(hoe) vaak=often | S2 we=we | O2 het=DEFINITE balkon=balcony | X2@fixed-pair(hoe,ook) ook=also>no-matter | V2 schoonmaken=clean-verb , | S de=DEFINITE duiven=pigeon | V komen=return | T altijd=always | Vb terug=return+PART .
      also:
        - S V T Vb , T2 S2 (O2 X2) V2
        - T2 S2 X2 O2 V2 , S V T Vb
        - hoe vaak we het balkon ook schoonmaken, de duiven komen toch altijd terug.
        - hoe vaak we het balkon ook schoonmaken, toch komen de duiven altijd terug.
        - S V , T2 S2 O2 X2 V2 , T Vb
        - de duiven komen toch altijd terug, hoe vaak we het balkon ook schoonmaken.
      not: ook > zelfs / toch / ooit @fixed-pair(hoe,ook)
    no-matter-how.4:
      say: S een=INDEFINITE journalist=journalist | V moet=must | O elk=every gerucht=rumor | Vb controleren=check , | C2@opener-first(hoe) hoe=how@no-matter-with(hoe) aannemelijk=plausible | S2 het=it | X2@fixed-pair(hoe,ook) ook=also>no-matter | V2 klinkt=sound-verb .
      also:
        - C2 S2 X2 V2 , S V O Vb
        - S V O , C2 S2 X2 V2 , Vb
        - S V O Vb , C2 X2 ~S2 ~V2
        - (O V S Vb , C2 S2 X2 V2 / O , C2 S2 X2 V2 , V S Vb)
        - S V O , C2 X2 , Vb ~S2 ~V2
      not: aannemelijk het ook klinkt > het ook aannemelijk klinkt @opener-first(hoe) / aannemelijk klinkt het ook / aannemelijk het klinkt ook @verb-last-in-subclause
    no-matter-how.5:
      say: C2@opener-first(hoe) hoe=how@no-matter-with(hoe) ontmoedigend=daunting | S2 de=DEFINITE taak=task | X2@fixed-pair(hoe,ook) ook=also>no-matter | V2 mag=may:mogen | V2b lijken=seem , | S deze=this vrouwen=woman | V zullen=FUTURE | O die=that>it | Vb volbrengen=finish:volbrengen .
      also:
        - C2 S2 X2 V2b V2 , S V O Vb
        - deze vrouwen zullen de taak volbrengen, hoe ontmoedigend die ook mag lijken.
        - deze vrouwen zullen de taak volbrengen, hoe ontmoedigend die ook lijken mag.
        - deze vrouwen zullen de taak, hoe ontmoedigend die ook mag lijken, volbrengen.
        - hoe ontmoedigend die ook mag lijken, deze vrouwen zullen de taak volbrengen.
    covering-every-case.1:
      say: S2@opener-first(wat) wat=whatever | X2@fixed-expression(wat_er_ook_gebeurt) er=PLACEHOLDER | P2 op=on>at [ het=DEFINITE ] werk=work-noun | X2b@fixed-pair(wat,ook) ook=whatever+PART@no-matter-with(ook) | V2 gebeurt=happen , | S je=you | V kunt=can | O me=i | T altijd=always | Vb in_vertrouwen=confide:in_vertrouwen_nemen nemen=take>confide .
      also:
        - S2 X2 X2b (P2 V2) , S V O T Vb
        - S V O T Vb , S2 X2 (P2 X2b V2 / X2b (P2 V2))
    covering-every-case.2:
      say: S2@opener-first(wie) wie=whoever | O2 dit=this ingenieuze=ingenious mechanisme=mechanism | X2@fixed-pair(wie,ook) [ ook=whoever+PART@no-matter-with(ook) ] | V2 heeft=AUXILIARY | V2b ontworpen=design-verb+PARTICIPLE , | S [ die=that ] | V wist=know+PAST | O veel=much | Ob van=of>about klokken=clock .
      also: S2 (O2 X2) (V2 V2b) , S V O Ob
      not: wie > wat @word-for-this-sense(wie,wat) / wiens @word-for-this-sense(wie,wiens) / welk @word-for-this-sense(wie,welk)
    covering-every-case.3:
      say: S we=we | V moeten=must | O de=DEFINITE factuur=invoice | Vb betalen=pay , | L2 of=whether@whether-or-not-with(of) | S2 het=DEFINITE resultaat=result | E2 ons=we | X2 [ nu=now>PARTICLE ] | V2 bevalt=like:bevallen@liked-thing-is-subject(bevallen) | X2b@fixed-pair(of,of_niet) of=or niet=not .
      also:
        - L2 S2 E2 X2 V2 X2b , S V O Vb
        - S V O Vb , L2 E2 S2 X2 V2 X2b
        - L2 E2 S2 X2 V2 X2b , S V O Vb
      not: of het resultaat ons > als het resultaat ons @word-for-this-sense(of,als) / of het resultaat wij @form-of-word(wij,ons) / ofwel het resultaat ons @whether-or-not-with(of)
    covering-every-case.4:
      say: P2@opener-first(waar) waar=wherever | S2 Mia=mia | X2@fixed-pair(waar,ook) ook=wherever+PART@no-matter-with(ook) | P2b naartoe=to+DIRECTIONAL | V2 gaat=go , | S ze=she | V neemt=take:meenemen | O een=INDEFINITE schetsboek=sketchbook en=and een_paar=a-few potloden=pencil | Vb mee=take:meenemen+PART .
      also:
        - Mia neemt een schetsboek en een paar potloden mee, waar ze ook naartoe gaat.
        - waar ze ook naartoe gaat, Mia neemt een schetsboek en een paar potloden mee.
        - waar Mia ook naartoe gaat, ze neemt een paar potloden en een schetsboek mee.
        - Mia neemt een paar potloden en een schetsboek mee, waar ze ook naartoe gaat.
        - Mia neemt, waar ze ook naartoe gaat, een schetsboek en een paar potloden mee.
      not: Mia ook naartoe gaat > gaat Mia ook naartoe @verb-last-in-subclause / Mia ook naar gaat @form-of-word(naar,naartoe) / Mia zelfs naartoe gaat @fixed-pair(waar,ook)
    covering-every-case.5:
      say: O2@opener-first(welke) welke=whichever reisroute=itinerary | S2 u=you:u+POLITE | X2@fixed-pair(welke,ook) ook=whichever+PART@no-matter-with(ook) | V2 kiest=choose , | S u=you:u+POLITE | V brengt=spend-time | O twee=two nachten=night | P op=on het=DEFINITE schiereiland=peninsula | Vb door=spend-time+PART .
      also:
        - O2 S2 X2 V2 , S V O Vb P
        - S V O (P Vb) , O2 S2 X2 V2
        - S V , O2 S2 X2 V2 , O (P Vb)
    story.1:
      say: S Omar=omar | V beloofde=promise+PAST | R zijn=his dochter=daughter | L2 dat=that-clause | S2 hij=he | P2 op=on>at haar=her feest=party | O2 gitaar=guitar | V2 zou=FUTURE+PAST spelen=play-music , | S3@opener-first(wat) wat=whatever | X3@fixed-pair(wat,ook) er=PLACEHOLDER ook=whatever+PART | V3 gebeurde=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T die=that dag=day | V kon=can+PAST | S hij=he | O zijn=his gitaar=guitar | X niet=not | Vb vinden=find , | M2@opener-first(hoe) hoe=how hard=hard-adv | S2 hij=he | X2@fixed-pair(hoe,ook) ook=also>no-matter | V2 zocht=search+PAST .
    story.3:
      say: L2 of=whether | S2 je=you | X2 nu=now>PARTICLE | O2 een=INDEFINITE instrument=instrument | V2 hebt=have | X2b@fixed-pair(of,of_niet) of=or niet=not , | S tien=ten kinderen=child | V verwachten=expect | O een=INDEFINITE concert=concert .
    story.4:
      say: S hij=he | V deelde=hand-out+PAST | O pannen=pot en=and houten=wooden lepels=spoon | Vb uit=hand-out+PART , | L2 en=and | S2 het=DEFINITE spontane=spontaneous concert=concert | V2 was=be+PAST | C2 een=INDEFINITE fenomenaal=phenomenal succes=success .
      clauses: 2=main
    story.5:
      say: S dat=that | V is=be | C het=DEFINITE beste=good+SUPERLATIVE | S2 wat=RELATIVE | T2 ooit=ever | P2 uit=out jouw=your pannen=pot | V2 is=AUXILIARY gekomen=come+PARTICIPLE .
      clauses: 2=in-C
  questions:
    - Wat was Omars probleem? | Hij was zijn gitaar kwijt. | Hij had zijn hand bezeerd. | Hij was de liedjes vergeten.
    - Wat deden de kinderen met de pannen? | Ze maakten er muziek mee. | Ze kookten er soep in. | Ze bouwden er een toren van.

hindsight:
  title: Achteraf gezien
  patterns:
    another-present:
      name: Bedenken hoe het nu zou zijn na een ander verleden
      shape:
        - als S … had Vb , zou S nu … Vb
        - als S … had Vb , was S nu …
      notes: mixed-condition unreal-past-with(had) unreal-result-with(zou)
      forms: je hebt nu blaren → dan had je nu geen blaren
    deducing-the-past:
      name: Afleiden wat er gebeurd is
      shape:
        - S moet … hebben Vb
        - S kan niet Vb zijn
        - S is misschien … Vb
      notes: past-deduction-with(moet_hebben) possibility-with(misschien)
      forms:
        - heeft gegeten → moet hebben gegeten
        - is verlopen → kan niet verlopen zijn
  sentences:
    another-present.1:
      say: L2 als=if | S2 ik=i | O2 mijn=my telefoon=phone | T2 vannacht=last-night | V2 had=AUXILIARY+PAST | V2b opgeladen=charge-battery+PARTICIPLE , | V waren=be+PAST@mixed-condition | S we=we | T nu=now | X niet=not | C verdwaald=lost .
      also:
        - L2 S2 (O2 T2) (V2 V2b) , V S T X C
        - S V T X C L2 S2 (O2 T2) (V2 V2b)
      not: had opgeladen , waren we > heb opgeladen , waren we @unreal-past-with(had) / had opgeladen , zijn we @mixed-condition / had opgeladen , we waren @verb-first-after-clause
    another-present.2:
      say: L2 als=if | S2 je=you | O2 betere=good+COMPARATIVE schoenen=shoe | V2 had=AUXILIARY+PAST | V2b gedragen=wear+PARTICIPLE , | V had=have+PAST@mixed-condition | S je=you | T nu=now | O geen=none>not blaren=blister .
      also:
        - L2 S2 O2 V2b V2 , V S T O
        - S V T O L2 S2 O2 (V2 V2b)
      not: had je nu > heb je nu @mixed-condition / je had nu @verb-first-after-clause / hadden je nu @verb-agrees
    another-present.3:
      say: S hij=he | V zou=CONDITIONAL@mixed-condition | T nu=now>today | C timmerman=carpenter | Vb zijn=be | L2 als=if | S2 hij=he | O2 zijn=his leertijd=apprenticeship | V2 had=AUXILIARY+PAST | V2b afgemaakt=finish+PARTICIPLE .
      also:
        - (S V T / T V S) C Vb L2 S2 O2 (V2 V2b)
        - L2 S2 O2 (V2 V2b) , V S T C Vb
        - als hij zijn leertijd had afgemaakt, was hij nu timmerman.
        - als hij zijn leertijd afgemaakt had, was hij nu timmerman.
        - hij was nu timmerman als hij zijn leertijd had afgemaakt.
        - hij was nu timmerman als hij zijn leertijd afgemaakt had.
      not: had afgemaakt > heeft afgemaakt @unreal-past-with(had) / was afgemaakt @auxiliary-choice(afmaken,hebben) / had afmaken @verb-form-after(had,PARTICIPLE)
    another-present.4:
      say: L2 als=if | S2 ze=they | O2 hun=their erfenis=inheritance | X2 niet=not | V2 hadden=AUXILIARY+PAST | V2b verkwist=squander+PARTICIPLE , | V zouden=CONDITIONAL@mixed-condition | S ze=they | O de=DEFINITE boomgaard=orchard | T nog=still | Vb bezitten=own-verb .
      also:
        - L2 S2 O2 X2 (V2 V2b) , V S (O T) Vb
        - S V (O T) Vb L2 S2 O2 X2 (V2 V2b)
        - L2 S2 X2 O2 (V2 V2b) , V S (O T) Vb
        - S V (O T) Vb L2 S2 X2 O2 (V2 V2b)
    another-present.5:
      say: V zou=CONDITIONAL@mixed-condition | S Sara=sara | T nu=now>today | C dokter=doctor | Vb zijn=be | L2 als=if | S2 haar=her ouders=parent | X2 niet=not | O2 zoveel=so-degree+much | V2 hadden=AUXILIARY+PAST | V2b opgeofferd=sacrifice-verb+PARTICIPLE ?
      also:
        - V S T C Vb L2 S2 X2 O2 V2b V2
        - L2 S2 X2 O2 (V2 V2b) , V S T C Vb
    deducing-the-past.1:
      say: S iemand=someone | V moet=must-deduction@past-deduction-with(moet_hebben) | O de=DEFINITE taart=cake | Vb hebben=AUXILIARY | Vc opgegeten=eat:opeten+PARTICIPLE , | L2 want=because:want | X2 er=PLACEHOLDER | V2 liggen=lie>exist | P2 overal=everywhere | S2 kruimels=crumb .
      clauses: 2=main
      also:
        - (S V O / O V S) (Vb Vc) , L2 (X2 V2 P2 / P2 V2 X2) S2
        - S V O (Vb Vc) , L2 P2 V2 S2 ~X2
        - S V O (Vb Vc) , L2 X2 V2 S2 P2
      not: hebben opgegeten > heeft opgegeten @one-verb-changes / zijn opgegeten @auxiliary-choice(opeten,hebben) / te hebben opgegeten @word-not-needed(te)
    deducing-the-past.2:
      say: S je=your paspoort=passport | V kan=can@past-deduction-with(kan_niet) | X niet=not | Vb@second-verb-follows verlopen=expire+PARTICIPLE | Vc zijn=AUXILIARY , | L2 want=because:want | S2 je=you | V2 hebt=AUXILIARY | O2 het=it | T2 vorig=last-previous jaar=year | X2 pas=only:pas | V2b verlengd=renew+PARTICIPLE .
      clauses: 2=main
      also: S V X (Vb Vc) , L2 (S2 V2 O2 (T2 X2) / X2 T2 V2 S2 O2 / T2 V2 S2 O2 X2) V2b
      not: verlopen zijn > verlopen hebben @auxiliary-choice(verlopen,zijn) / verlopen is @one-verb-changes / verlopen te zijn @word-not-needed(te)
    deducing-the-past.3:
      say: S ik=i | V ben=AUXILIARY | O de=DEFINITE bon=receipt | X misschien=perhaps>may@possibility-with(misschien) | Vb kwijtgeraakt=misplace+PARTICIPLE | L2 terwijl=while | S2 ik=i | O2 het=DEFINITE kantoor=office | V2 opruimde=tidy-verb+PAST .
      also:
        - (S V X O / X V S O / O V S X) Vb L2 S2 O2 V2
        - L2 S2 O2 V2 , V S (O X) Vb
    deducing-the-past.4:
      say: S de=DEFINITE radiatoren=radiator | V zijn=be | C koud=cold , | L2 dus=so | S2 de=DEFINITE verwarming=heating | V2 moet=must-deduction@past-deduction-with(moet_zijn) | T2 's_nachts=during+night | V2b zijn=AUXILIARY | V2c uitgevallen=stop:uitvallen+PARTICIPLE .
      clauses: 2=main
      also:
        - S V C , (L2 (S2 V2) / S2 V2 L2) T2 (V2b V2c)
        - S V C , L2 (T2 V2) S2 (V2b V2c)
        - S V C , L2 (S2 V2) (V2b V2c) T2
      not: zijn uitgevallen > hebben uitgevallen @auxiliary-choice(uitvallen,zijn) / zijn uitvallen @verb-form-after(zijn,PARTICIPLE) / te zijn uitgevallen @word-not-needed(te)
    deducing-the-past.5:
      say: S de=DEFINITE bergbeklimmers=mountaineer | V zijn=AUXILIARY | X mogelijk=possible>may@possibility-with(mogelijk) | M vanwege=because-of het=DEFINITE moeilijke=difficult terrein=terrain | Vb omgekeerd=turn-back+PARTICIPLE .
      also:
        - (S V X / X V S) (M Vb)
        - (M V S / S V M) X Vb
    story.1:
      say: S Mia=mia | V vond=find+PAST | O een=INDEFINITE boeket=bouquet viooltjes=violet | P voor=in-front>at de=DEFINITE deur=door van=of haar=her studio=studio , | L2 maar=but | X2 er=PLACEHOLDER | V2 zat=sit+PAST>exist | S2 geen=none briefje=note | P2 bij=at .
      clauses: 2=main
    story.2:
      say: S een=INDEFINITE verlegen=timid aanbidder=admirer | V moet=must-deduction | O ze=they | R voor=for je=you | Vb hebben=AUXILIARY achtergelaten=leave-behind+PARTICIPLE | L2 en=and | V2@repeat-left-out zijn=AUXILIARY weggerend=run-away:wegrennen+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 als=if | S2 ik=i | T2 op_tijd=on-time | P2 op=on>to mijn=my werk=work-noun | V2 was=AUXILIARY+PAST gekomen=come+PARTICIPLE , | V wist=know+PAST | S ik=i | T nu=now | C3 wie=who | S3 het=it | V3 is=be .
      clauses: 3=O
    story.4:
      say: S ze=they | V speculeerden=speculate+PAST | T de=DEFINITE hele=whole>all dag=day , | L2 tot=until | S2 Omar=omar | V2@verb-after-subject binnenstormde=rush-in+PAST , | M2@long-phrase-last op_zoek_naar=look-for:op_zoek_naar zijn=his cadeau=gift voor=for Sara=sara .
    story.5:
      say: S ik=i | V moet=must-deduction | O de=DEFINITE bloemen=flower | P hier=here | Vb hebben=AUXILIARY laten_liggen=leave-behind:laten_liggen | L2 toen=when-link:toen>while | S2 ik=i | O2 mijn=my veter=shoelace | V2 strikte=tie:strikken+PAST !
  questions:
    - Voor wie waren de bloemen eigenlijk? | Voor Sara. | Voor Mia. | Voor Nina.
    - Waarom had Omar de bloemen waarschijnlijk neergelegd? | Om zijn veter te strikken. | Om zijn telefoon op te nemen. | Om zijn sleutels te zoeken.

saying-it-briefly:
  title: Kort en bondig
  patterns:
    act-after-act:
      name: Twee handelingen beknopt verbinden
      shape:
        - na … te hebben Vb , V S …
        - Vb … , V S …
      notes: after-with(na) shared-subject verb-first-after-clause
      forms: nadat ze het had gelezen → na het te hebben gelezen
    accompanying-circumstance:
      name: Toevoegen wat er tegelijk gebeurt
      shape:
        - S V … , met O P
        - Vb+d … V S …
      notes: accompanying-with(met) accompanying-with(-end) shared-subject
      forms:
        - mopperen → mopperend
        - toeteren → toeterende auto's
  sentences:
    act-after-act.1:
      say: L2 na=after@after-with(na) | O2 elke=every bladzijde=page van=of het=DEFINITE contract=contract | V2 te=INFINITIVE hebben=AUXILIARY@shared-subject | V2b uitgeplozen=scrutinize:uitpluizen+PARTICIPLE , | V ondertekende=sign+PAST | S mevrouw_Novak=ms-novak | O het=it | T eindelijk=finally .
      also:
        - L2 O2 V2b V2 , V S O T
        - (S V O T / T V S O) , L2 O2 (V2 V2b)
        - na elke bladzijde te hebben uitgeplozen, ondertekende mevrouw Novak eindelijk het contract.
        - na elke bladzijde te hebben uitgeplozen, ondertekende mevrouw Novak het contract eindelijk.
        - mevrouw Novak ondertekende het contract eindelijk, na elke bladzijde te hebben uitgeplozen.
        - mevrouw Novak ondertekende eindelijk het contract, na elke bladzijde te hebben uitgeplozen.
      not: te hebben uitgeplozen > hebben uitgeplozen @word-needed(te) / te zijn uitgeplozen @auxiliary-choice(uitpluizen,hebben) / te hebben uitpluizen @verb-form-after(hebben,PARTICIPLE)
    act-after-act.2:
      say: V2@infinitive-first opgegroeid=grow-up+PARTICIPLE@shared-subject | P2 in=in Canada=canada , | V ben=be | S ik=i | C gewend=accustomed | O aan=to:aan lange=long , koude=cold winters=winter .
      also:
        - (V2 P2) , V S (C O)
        - S V , (V2 P2) , (C O)
        - opgegroeid in Canada, ben ik gewend aan koude, lange winters.
    act-after-act.3:
      say: L2 na=after@after-with(na) | O2 de=DEFINITE keuken=kitchen | V2 te=INFINITIVE hebben=AUXILIARY | V2b gerenoveerd=renovate+PARTICIPLE , | V hadden=have+PAST | S we=we | O geen=none geld=money [ meer=more>remain ] | M voor=for nieuwe=new meubels=furniture .
      also:
        - L2 O2 (V2 V2b) , V S (O M)
        - S V O M , L2 O2 (V2 V2b)
        - S V , L2 O2 (V2 V2b) , O M
      not: na > nadat @word-for-this-sense(na,nadat) / naar / achter @after-with(na)
    act-after-act.4:
      say: L2 na=after@after-with(na) | O2 genoeg=enough exemplaren=specimen | V2 te=INFINITIVE hebben=AUXILIARY | V2b verzameld=collect+PARTICIPLE , | V keerden=return:terugkeren+PAST | S de=DEFINITE onderzoekers=researcher | Vb terug=return:terugkeren+PART | P naar=to het=DEFINITE laboratorium=laboratory .
      also:
        - L2 O2 (V2 V2b) , V S (Vb P)
        - S V (Vb P) L2 O2 (V2 V2b)
        - S V , L2 O2 (V2 V2b) , (Vb P)
      not: keerden de onderzoekers > de onderzoekers keerden @verb-first-after-clause / keerde de onderzoekers @verb-agrees / ze keerden de onderzoekers @word-not-needed(ze)
    act-after-act.5:
      say: L2 na=after@after-with(na) | T2 één=one>once keer=time-occasion>once | V2 te=INFINITIVE zijn=PASSIVE+PERFECT@passive-with(zijn) | V2b opgelicht=cheat-swindle+PARTICIPLE , | V is=be | S Tom=tom | T nu=now | C op_zijn_hoede=wary | M voor=for>of ongewoon=unusually goedkope=cheap aanbiedingen=offer-noun:de_aanbieding .
      also:
        - L2 T2 V2b V2 , V S T C M
        - S V , L2 T2 (V2 V2b) , T C M
        - S V T C M , L2 T2 (V2 V2b)
        - S V T , L2 T2 (V2 V2b) , C M
        - L2 T2 (V2 V2b) , V S T M C
    accompanying-circumstance.1:
      say: S Leo=leo | V rende=run+PAST | P over=over:over>along het=DEFINITE perron=platform , | M [ met=with@accompanying-with(met) ] zijn=his kaartje=ticket in=in één=one hand=hand geklemd=clutch:klemmen+PARTICIPLE .
      also:
        - M V S P
        - S V , M , P
        - Leo rende over het perron, met zijn kaartje geklemd in één hand.
        - Leo rende over het perron, met in één hand zijn kaartje geklemd.
        - Leo rende, met zijn kaartje geklemd in één hand, over het perron.
        - met zijn kaartje geklemd in één hand rende Leo over het perron.
      not: geklemd > klemmen / klemde / klemt @form-needed(PARTICIPLE)
    accompanying-circumstance.2:
      say: S we=we | V wachtten=wait+PAST | O op=on>for de=DEFINITE laatste=last bus=bus , | S2 onze=our vingers=finger | C2 gevoelloos=numb@no-verb-be | M2 van=from>because-of de=DEFINITE kou=cold-noun .
      also:
        - S2 C2 M2 , V S O
        - S V , S2 C2 M2 , O
        - S V O , S2 M2 C2
    accompanying-circumstance.3:
      say: S de=DEFINITE twee=two bejaarde=elderly vrienden=friend | V zaten=sit+PAST | P in=in de=DEFINITE tuin=garden , | V2@infinitive-first mijmerend=reminisce:mijmeren+PARTICIPLE@accompanying-with(mijmerend) | O2 over=about hun=their jeugd=youth .
      also:
        - V2 O2 V S P
        - P V S , V2 O2
        - S V (V2 O2) P
        - S V P , O2 V2
        - O2 V2 V S P
      not: mijmerend > mijmeren / gemijmerd @accompanying-with(mijmerend) / terwijl mijmerend @word-not-needed(terwijl)
    accompanying-circumstance.4:
      say: M met=with@accompanying-with(met) toeterende=honk+PARTICIPLE auto's=car voor=in-front>outside-of mijn=my raam=window | V kan=can | S ik=i | X me=REFLEXIVE | Xb niet=not | O op=on mijn=my werk=work-noun | Vb concentreren=concentrate .
      also:
        - M V S X Xb Vb O
        - S V X (M Xb-(O Vb))
    accompanying-circumstance.5:
      say: V2@infinitive-first mopperend=grumble+PARTICIPLE@accompanying-with(mopperend) | O2 over=about de=DEFINITE lange=long vertraging=delay | V verlieten=leave:verlaten+PAST | S de=DEFINITE passagiers=passenger | O de=DEFINITE benauwde=stuffy trein=train .
      also:
        - S V O , V2 O2
        - S V V2 O2 O
        - (O2 V2 V S O / S V O2 V2 O / S V O , O2 V2)
      not: mopperend > mopperen / gemopperd @accompanying-with(mopperend) / terwijl mopperend @word-not-needed(terwijl)
    story.1:
      say: L2 na=after | O2 het=DEFINITE restaurant=restaurant | T2 voor=for de=DEFINITE nacht=night | V2 te=INFINITIVE hebben=AUXILIARY gesloten=close+PARTICIPLE , | V hoorde=hear+PAST | S Tom=tom | O iets=something | Vb ritselen=rustle | P tussen=between>among de=DEFINITE dozen=box .
    story.2:
      say: M met=with bonzend=pound-beat+PARTICIPLE hart=heart en=and een=INDEFINITE koekenpan=frying-pan in=in zijn=his hand=hand | V sloop=creep+PAST | S hij=he | P naar=to>toward het=DEFINITE geluid=noise toe=DIRECTIONAL .
    story.3:
      say: M in_plaats_van=instead-of een=INDEFINITE dief=thief | V vond=find+PAST | S hij=he | O een=INDEFINITE zwerfkatje=stray+kitten , | V2@infinitive-first knagend=gnaw+PARTICIPLE | O2 aan=on:aan een=INDEFINITE stuk=piece brood=bread .
      clauses: 2=in-O
    story.4:
      say: L2 na=after | O2 Toms=tom+POSSESSIVE beste=good+SUPERLATIVE vis=fish | V2 te=INFINITIVE hebben=AUXILIARY opgegeten=eat:opeten+PARTICIPLE , | V viel=fall-asleep+PAST | S de=DEFINITE kleine=small gast=guest | Vb in_slaap=fall-asleep+PART | P in=in zijn=his koksmuts=hat:de_koksmuts .
    story.5:
      say: S de=DEFINITE piepkleine=tiny fijnproever=gourmet | V dineert=dine | P er=there:er | T nu=now | Tb elke=every avond=evening | L2 en=and | V2 heeft=AUXILIARY | T2 nog=yet nooit=never | O2 een=INDEFINITE rekening=bill | V2b betaald=pay+PARTICIPLE .
      clauses: 2=main
  questions:
    - Wie maakte het geluid? | Een katje. | Een dief. | Een egel.
    - Waar viel de bezoeker in slaap? | In Toms koksmuts. | In een doos. | In de koekenpan.

reports:
  title: Rapporten
  patterns:
    naming-an-action:
      name: Over een handeling praten als over een ding
      shape: de V+ing van … V …
      notes: action-as-noun-with(-ing) possession-with(van)
      forms:
        - ontdekken → de ontdekking
        - restaureren → de restauratie
        - slopen → de sloop
    formal-links:
      name: Gedachten formeel verbinden
      shape:
        - gezien … V S …
        - wegens … V S …
        - S V met betrekking tot …
      notes: formal-link-with(gezien) formal-link-with(wegens) verb-second
  sentences:
    naming-an-action.1:
      say: S de=DEFINITE restauratie=restoration@action-as-noun-with(-atie) van=of de=DEFINITE oude=old brug=bridge | V zal=FUTURE | T minstens=at-least twee=two jaar=year | Vb duren=take-time .
      also:
        - T V S Vb
        - het restaureren van de oude brug zal minstens twee jaar duren.
      not: de restauratie van > de restaureren van @action-as-noun-with(-atie) / het restauratie van @noun-gender(restauratie,COMMON_GENDER) / de restauratie @word-needed(van)
    naming-an-action.2:
      say: S de=DEFINITE sloop=demolition@action-as-noun-with(de_sloop) van=of het=DEFINITE theater=theater | V lokte=provoke+PAST | O een=INDEFINITE golf=wave [ van=of ] klachten=complaint | M van=from buurtbewoners=local+resident | Vb uit=provoke+PART .
      also: S V O Vb M
    naming-an-action.3:
      say: S regelmatige=regular inspectie=inspection@action-as-noun-with(inspectie) van=of de=DEFINITE apparatuur=equipment | V verkleint=reduce:verkleinen | O de=DEFINITE kans=likelihood:de_kans op=on>of een=INDEFINITE ongeluk=accident | M aanzienlijk=substantially .
      also: S V M O
    naming-an-action.4:
      say: S onze=our samenwerking=collaboration met=with de=DEFINITE universiteit=university | V leidde=lead-to+PAST | O tot=to:tot de=DEFINITE ontdekking=discovery@action-as-noun-with(-ing) van=of een=INDEFINITE nieuwe=new soort=species .
      not: ontdekking van > ontdekken van / ontdekt van @action-as-noun-with(-ing) / ontdekking @word-needed(van)
    naming-an-action.5:
      say: M door=by>because-of de=DEFINITE opschorting=suspension@action-as-noun-with(-ing) van=of de=DEFINITE veerdienst=ferry+service-transport | V zijn=AUXILIARY | S enkele=a-few:enkele dorpen=village | C volledig=completely:volledig geïsoleerd=isolated | Vb [ geraakt=become:raken+PARTICIPLE>leave-in-state ] .
      also: S V (M C-Vb)
      not: opschorting van > opschorten van / opgeschort van @action-as-noun-with(-ing) / opschorting @word-needed(van)
    formal-links.1:
      say: M gezien=in-view-of@formal-link-with(gezien) de=DEFINITE structurele=structural schade=damage | V blijft=remain | S de=DEFINITE bibliotheek=library | T voor_onbepaalde_tijd=indefinitely | C gesloten=closed .
      also:
        - (M V S / S V M) (T C)
        - S V (T C) , M
      not: gezien > gezien van @word-not-needed(van) / ziende / zien @formal-link-with(gezien)
    formal-links.2:
      say: S ik=i | V schrijf=write | R [ u=you:u+POLITE ] | M met_betrekking_tot=with-regard-to@formal-link-with(met_betrekking_tot) de=DEFINITE factuur=invoice | O2 die=RELATIVE | S2 u=you:u+POLITE | T2 vorige=last-previous week=week | V2 hebt=AUXILIARY | V2b gestuurd=send+PARTICIPLE .
      clauses: 2=in-M
      also:
        - S V R M O2 S2 T2 V2b V2
        - M O2 S2 T2 (V2 V2b) , V S R
    formal-links.3:
      say: M wegens=owing-to@formal-link-with(wegens) een=INDEFINITE technische=technical storing=malfunction | V hebben=AUXILIARY | S wij=we | O uw=your:uw+POLITE afspraak=appointment | Vb moeten=must uitstellen=postpone .
      also:
        - S V (M O) Vb
        - S V O Vb M
        - O V S M Vb
      not: wegens > omdat @word-for-this-sense(wegens,omdat) / wegens van @word-not-needed(van) / wegens dat @word-not-needed(dat)
    formal-links.4:
      say: M overeenkomstig=in-accordance-with@formal-link-with(overeenkomstig) de=DEFINITE nieuwe=new regels=rule | V moeten=must | S alle=all aanvragers=applicant | O aan=to:aan dezelfde=same criteria=criterion | Vb voldoen=meet-satisfy .
      also:
        - (M V S / S V M) (O Vb)
        - S V (O Vb) , M
      not: moeten alle aanvragers aan > alle aanvragers moeten aan @verb-second / moet alle aanvragers aan @verb-agrees / moeten alle aanvragers met @verb-takes-preposition(voldoen,aan)
    formal-links.5:
      say: M qua=in-terms-of@formal-link-with(qua) kosten=cost-noun | V is=be | S het=DEFINITE verschil=difference tussen=between de=DEFINITE twee=two opties=option | C verwaarloosbaar=negligible .
      also:
        - S V (M C)
        - het verschil qua kosten tussen de twee opties is verwaarloosbaar.
        - S M V C
    story.1:
      say: P uit=from:uit Nina's=nina+POSSESSIVE rapport=report | V bleek=turn-out+PAST>show | L2 dat=that-clause | S2 de=DEFINITE verwijdering=removal van=of wilde=wild begroeiing=vegetation | C2 schadelijk=detrimental | V2 was=be+PAST | M2 voor=for>to de=DEFINITE bijen=bee in=in de=DEFINITE stad=town .
      clauses: 2=S
    story.2:
      say: M gezien=in-view-of deze=this resultaten=result | V adviseer=recommend:adviseren | S ik=i | O de=DEFINITE aanleg=create:aanleggen+VERBAL_NOUN van=of een=INDEFINITE weide=meadow | P2 waar=where-link | S2 veldbloemen=wildflower | V2 kunnen=can gedijen=flourish .
      clauses: 2=in-O
    story.3:
      say: M wegens=owing-to financiële=financial beperkingen=constraint | V kon=can+PAST | S de=DEFINITE gemeente=town:de_gemeente | X alleen=only | O een=INDEFINITE prijs=prize | Vb uitloven=offer:uitloven | Mb@long-phrase-last voor=for de=DEFINITE tuin=garden met=with de=DEFINITE meeste=most bijen=bee .
    story.4:
      say: T na=after een=INDEFINITE methodische=methodical inspectie=inspection van=of veertig=forty tuinen=garden | V maakten=announce:bekendmaken+PAST | S de=DEFINITE juryleden=judge-contest | O hun=their beslissing=decision | Vb bekend=announce:bekendmaken+PART .
    story.5:
      say: S de=DEFINITE winnaar=winner | V was=be+PAST | C Omar=omar , | S2 die=RELATIVE | T2 sinds=since april=april | X2 gewoon=simply | V2 was=AUXILIARY+PAST vergeten=forget+PARTICIPLE | O3 zijn=his gras=grass | V3 te=INFINITIVE maaien=cut:maaien .
      clauses: 2=in-C 3=O2
  questions:
    - Waarom legde de gemeente geen weide aan? | Er was te weinig geld. | Er was te weinig grond. | Ze twijfelde aan het rapport.
    - Waarom won Omar? | Hij had zijn gras niet gemaaid. | Hij had rozen geplant. | Hij had bijen gekocht.

careful-claims:
  title: Voorzichtige uitspraken
  patterns:
    tendencies-and-appearances:
      name: Neigingen en indrukken beschrijven
      shape:
        - S V doorgaans …
        - S is geneigd om … te V
        - S lijkt … te Vb
      notes: tendency-with(doorgaans) tendency-with(geneigd) seeming-with(lijken)
      forms: het helpt → het lijkt te helpen
    partial-denial:
      name: Iets maar gedeeltelijk ontkennen
      shape:
        - S V niet per se …
        - het is niet dat S … V
        - niet alles … V …
      notes: partial-denial-with(niet_per_se) partial-denial-with(niet_altijd) negation-before-denied
  sentences:
    tendencies-and-appearances.1:
      say: S mensen=people met=with een=INDEFINITE zittend=sedentary beroep=profession>job | V hebben=have>suffer | T nogal_eens=often:nogal_eens>tend@tendency-with(nogal_eens) | O last=suffer:last_hebben_van | Ob van=from rugpijn=back-body+pain en=and vermoeidheid=fatigue .
      also:
        - T V S O Ob
        - mensen met een zittend beroep hebben nogal eens last van vermoeidheid en rugpijn.
    tendencies-and-appearances.2:
      say: S het=DEFINITE nieuwe=new medicijn=medicine | V lijkt=seem@seeming-with(lijken) | O [ de=DEFINITE ] pijn=pain | Vb te=INFINITIVE verlichten=alleviate | L2 zonder=without | O2 ernstige=serious bijwerkingen=side-effect | V2 [ te=INFINITIVE veroorzaken=cause ] .
      also:
        - L2 O2 V2 V S O Vb
        - S V (O L2-O2-V2) Vb
      not: te verlichten > verlichten @word-needed(te) / om te verlichten @word-not-needed(om) / te verlicht @verb-form-after(te,INFINITIVE)
    tendencies-and-appearances.3:
      say: S ik=i | V ben=be | C geneigd=tend:geneigd_zijn@tendency-with(geneigd) | L2 [ om=LINKER ] | O2 op=on mijn=my intuïtie=intuition | V2 te=INFINITIVE vertrouwen=trust | L3 als=when-link:als | S3 ik=i | M3 snel=quickly | V3 moet=must | V3b beslissen=decide:beslissen .
      clauses: 2=O
      also:
        - S V C L2 (O2 V2) L3 S3 M3 (V3 V3b)
        - L3 S3 M3 (V3 V3b) , V S C L2 (O2 V2)
        - S V , L3 S3 M3 (V3 V3b) , C L2 (O2 V2)
        - ik ben geneigd om mijn intuïtie te vertrouwen als ik snel moet beslissen.
        - ik ben geneigd om mijn intuïtie te vertrouwen als ik snel beslissen moet.
        - als ik snel moet beslissen, ben ik geneigd om mijn intuïtie te vertrouwen.
        - als ik snel beslissen moet, ben ik geneigd om mijn intuïtie te vertrouwen.
      not: ben geneigd > heb geneigd / ben neiging / word geneigd @fixed-expression(geneigd_zijn)
    tendencies-and-appearances.4:
      say: S dit=this schilderij=painting | V lijkt=seem@seeming-with(lijken) | O een=INDEFINITE boerenfamilie=peasant+family | Vb af=portray+PART te=INFINITIVE beelden=portray | S2 die=RELATIVE | P2 van=from het=DEFINITE land=field:het_land | V2 terugkeert=return:terugkeren .
      clauses: 2=in-O
      also: S V O (Vb S2-(P2 V2))
      not: af te beelden > te afbeelden @word-before-word(af,te) / afbeelden @word-needed(te) / af te beeldt @verb-form-after(te,INFINITIVE)
    tendencies-and-appearances.5:
      say: S studenten=student | V gaan=go | M eerder=earlier>more+likely@tendency-with(eerder) | Vb dagdromen=daydream | L2 als=when-link:als | S2 [ de=DEFINITE ] lessen=lesson | C2 lang=long en=and eentonig=monotonous | V2 zijn=be .
      also:
        - L2 S2 C2 V2 , V S M Vb
        - studenten gaan eerder dagdromen als de lessen eentonig en lang zijn.
        - als de lessen eentonig en lang zijn, gaan studenten eerder dagdromen.
        - studenten dagdromen eerder als de lessen lang en eentonig zijn.
        - studenten dagdromen eerder als de lessen eentonig en lang zijn.
        - als de lessen lang en eentonig zijn, dagdromen studenten eerder.
        - als de lessen eentonig en lang zijn, dagdromen studenten eerder.
    partial-denial.1:
      say: S dure=expensive materialen=material | V zijn=be | X niet=not per_se=necessarily@partial-denial-with(niet_per_se) | C duurzamer=durable+COMPARATIVE | M dan=than goedkope=cheap .
      not: zijn niet per_se > niet per_se zijn @verb-second / zijn geen per_se @word-for-this-sense(niet,geen) / zijn niet nodig @partial-denial-with(niet_per_se)
    partial-denial.2:
      say: S het=it | V is=be | X niet=not@partial-denial-with(het_is_niet_dat) [ zo=thus ] | L2 dat=that-clause | S2 ik=i | C2 cynisch=cynical | V2 ben=be ; | S3 ik=i | V3 heb=need | X3 gewoon=simply | O3 geloofwaardig=credible bewijs=evidence | V3b nodig=need+PART .
      clauses: 2=C 3=main
      also:
        - S3 V3 X3 O3 V3b ; S V X L2 S2 C2 V2
        - ik ben niet cynisch; ik heb gewoon geloofwaardig bewijs nodig.
    partial-denial.3:
      say: X niet=not@partial-denial-with(niet_alles) | S alles=everything | O2 wat=RELATIVE | S2 een=INDEFINITE bedrijf=company | M2 wettelijk=legally | V2 mag=may-allowed>can | V2b [ doen=do ] , | V is=be | C ethisch=ethical .
      clauses: 2=in-S
      also: X S O2 S2 M2 V2b V2 , V C
      not: niet alles wat > geen alles wat @word-for-this-sense(niet,geen) / niet alles die @fixed-pair(alles,wat) / niet alle wat @word-for-this-sense(alles,alle)
    partial-denial.4:
      say: S we=we | V zijn=be | X@fixed-pair(er,van) er=there:er>it | Xb niet=not helemaal=entirely:helemaal@partial-denial-with(niet_helemaal) | C van=of overtuigd=convinced | L2 dat=that-clause | S2 de=DEFINITE voordelen=advantage | V2@verb-after-subject opwegen=outweigh:opwegen_tegen | O2@long-phrase-last tegen=against de=DEFINITE nadelen=drawback .
      clauses: 2=O
      also:
        - S V X Xb C L2 S2 O2 V2
        - we zijn niet helemaal overtuigd dat de voordelen opwegen tegen de nadelen.
        - we zijn niet helemaal overtuigd dat de voordelen tegen de nadelen opwegen.
        - we zijn er niet helemaal overtuigd van dat de voordelen opwegen tegen de nadelen.
        - we zijn er niet helemaal overtuigd van dat de voordelen tegen de nadelen opwegen.
    partial-denial.5:
      say: S de=DEFINITE meest=most deskundige=knowledgeable experts=expert:de_expert | V zijn=be | X niet=not@partial-denial-with(niet_altijd) | T altijd=always | C de=DEFINITE beste=good+SUPERLATIVE leraren=teacher .
      also: X T V S C
      not: zijn niet altijd > niet altijd zijn @verb-second / zijn geen altijd @word-for-this-sense(niet,geen) / is niet altijd @verb-agrees
    story.1:
      say: M ongerust=apprehensive | V vroeg=ask-request+PAST | S Leo=leo | R Sara=sara | O om=for:om haar=her eerlijke=candid:eerlijk mening=opinion over=about het=DEFINITE eerste=first hoofdstuk=chapter van=of zijn=his roman=novel .
    story.2:
      say: S het=it | V is=be | X niet=not | L2 dat=that-clause | S2 het=DEFINITE hoofdstuk=chapter | C2 slecht=bad | V2 is=be , | L3 maar=but | S3 je=your heldin=heroine | V3 is=be | T3 nogal_eens=often:nogal_eens>tend | C3 vreselijk=terribly sarcastisch=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S dat=that | V is=be | X niet=not per_se=necessarily | C een=INDEFINITE gebrek=flaw , | L2 want=because:want | S2 ze=she | V2 redt=save | X2 ook=also | T2 elke=every dag=day | O2 levens=life .
      clauses: 2=main
    story.4:
      say: S Sara=sara | V las=read+PAST | M verder=far+COMPARATIVE>continue | L2 en=and | V2 ontdekte=discover+PAST | L3 dat=that-clause | S3 de=DEFINITE heldin=heroine | O3 een=INDEFINITE vergeetachtige=forgetful man=husband met=with een=INDEFINITE gitaar=guitar | V3 had=have+PAST .
      clauses: 2=main 3=O2
    story.5:
      say: X bij_nader_inzien=on-reflection | V lijkt=seem | S ze=she | E me=i | C een=INDEFINITE heel=very opmerkzame=perceptive vrouw=woman met=with een=INDEFINITE immens=immense geduld=patience .
  questions:
    - Waar heeft Sara eerst kritiek op? | Op het sarcasme van de heldin. | Op het trage verhaal. | Op de lange beschrijvingen.
    - Waarom verandert Sara van mening? | Ze herkent zichzelf. | Leo herschrijft het hoofdstuk. | Omar prijst het boek.

negotiating:
  title: Onderhandelen
  patterns:
    setting-terms:
      name: De voorwaarden van een afspraak vastleggen
      shape:
        - S V … , mits S … V
        - S V … op voorwaarde dat S … V
      notes: provided-with(mits) provided-with(op_voorwaarde_dat) verb-last-in-subclause
    taking-precautions:
      name: Je indekken tegen wat mis kan gaan
      shape:
        - S V … voor het geval dat S … V
        - S V … , anders V S …
      notes: in-case-with(voor_het_geval) otherwise-with(anders) linker-takes-first-place(anders)
  sentences:
    setting-terms.1:
      say: S we=we | V ondertekenen=sign | O het=DEFINITE contract=contract | L2 op_voorwaarde=on-condition-that@provided-with(op_voorwaarde_dat) dat=that-clause | S2 u=you:u+POLITE | O2 de=DEFINITE leidingen=plumbing | V2 repareert=repair .
      also: L2 S2 O2 V2 , V S O
      not: dat u de leidingen repareert > u de leidingen repareert @word-needed(dat) / dat u repareert de leidingen @verb-last-after(dat) / dat u de leidingen repareren @verb-agrees
    setting-terms.2:
      say: S ik=i | V ruil=swap | O [ mijn=my ] dienst=shift | M met=with je=you , | L2 mits=provided-that@provided-with(mits) | S2 je=you | O2 het=it | T2 van_tevoren=beforehand | R2 aan=to:aan de=DEFINITE manager=manager | V2 vertelt=tell .
      also:
        - S V O M , L2 S2 O2 (T2-V2 R2)
        - L2 S2 O2 (T2 (R2 V2) / R2 T2 V2) , V S O M
        - ik ruil mijn dienst met je, mits je het de manager van tevoren vertelt.
        - S V M O , L2 S2 O2 (T2 (R2 V2) / R2 T2 V2)
        - ik ruil mijn dienst met je, mits je het van tevoren de manager vertelt.
        - mits je het de manager van tevoren vertelt, ruil ik mijn dienst met je.
    setting-terms.3:
      say: S bezoekers=visitor | V mogen=may-allowed | O het=DEFINITE laboratorium=laboratory | Vb betreden=enter:betreden , | L2 mits=provided-that>on-condition-that@provided-with(mits) | S2 ze=they | O2 de=DEFINITE veiligheidsregels=safety+rule | V2 naleven=comply .
      also:
        - L2 S2 O2 V2 , V S O Vb
        - S V , L2 S2 O2 V2 , O Vb
        - mits bezoekers de veiligheidsregels naleven, mogen ze het laboratorium betreden.
      not: ze de veiligheidsregels naleven > ze leven de veiligheidsregels na / ze naleven de veiligheidsregels @verb-last-after(mits) / ze de veiligheidsregels na te leven @word-not-needed(te)
    setting-terms.4:
      say: S ze=she | V liet=bequeath+PAST | O haar=her huis=house | Vb na=bequeath+PART | R aan=to:aan de=DEFINITE stad=town , | L2 op_voorwaarde=on-condition-that@provided-with(op_voorwaarde_dat) dat=that-clause | S2 het=it | C2 een=INDEFINITE bibliotheek=library | V2 zou=FUTURE+PAST worden=become .
      also:
        - S V O R Vb , L2 S2 C2 V2
        - L2 S2 C2 V2 , V S O (Vb R)
        - ze liet de stad haar huis na, op voorwaarde dat het een bibliotheek zou worden.
        - (S V R O Vb / O V S (Vb R)) , L2 S2 C2 V2
        - ze liet haar huis na aan de stad, op voorwaarde dat het een bibliotheek worden zou.
    setting-terms.5:
      say: S de=DEFINITE bank=bank | V financiert=finance-verb | O het=DEFINITE project=project , | L2 mits=provided-that@provided-with(mits) | S2 een=INDEFINITE ervaren=experienced ingenieur=engineer | O2 erop=on+it | V2 toeziet=oversee .
      also: L2 S2 O2 V2 , V S O
      not: mits > mits van @word-not-needed(van) / met / voorwaarde @provided-with(mits)
    taking-precautions.1:
      say: V bewaar=keep:bewaren+IMPERATIVE | O een=INDEFINITE kopie=copy:de_kopie van=of de=DEFINITE overeenkomst=agreement , | L2 voor_het_geval=in-case@in-case-with(voor_het_geval) [ dat=that-clause ] | S2 de=DEFINITE aannemer=contractor | V2 van_gedachten=change-mind+PART verandert=change-mind .
      also:
        - L2 S2 V2 , V O
        - bewaar van de overeenkomst een kopie, voor het geval dat de aannemer van gedachten verandert.
    taking-precautions.2:
      say: S we=we | V moeten=must | O de=DEFINITE boeking=booking | T vandaag=today | Vb bevestigen=confirm , | L2@linker-takes-first-place(anders) anders=otherwise@otherwise-with(anders) | V2 verliezen=forfeit | S2 we=we | O2 onze=our aanbetaling=deposit .
      clauses: 2=main
      also: (S V T O / T V S O / O V S T) Vb , L2 V2 S2 O2
      not: anders verliezen we > anders we verliezen @linker-takes-first-place(anders) / ander verliezen we / andere verliezen we @otherwise-with(anders)
    taking-precautions.3:
      say: S ik=i | V heb=AUXILIARY | O een_paar=a-few stalen=sample:het_staal | Vb meegebracht=bring:meebrengen+PARTICIPLE , | L2 voor_het_geval=in-case@in-case-with(voor_het_geval) [ dat=that-clause ] | S2 [ de=DEFINITE ] klanten=client | O2 [ de=DEFINITE ] kleuren=color | V2 willen=want | V2b vergelijken=compare .
      also:
        - S V O Vb , L2 S2 O2 V2b V2
        - L2 S2 O2 (V2 V2b) , V S O Vb
      not: de kleuren willen vergelijken > willen de kleuren vergelijken / willen vergelijken de kleuren @verb-last-in-subclause / de kleuren willen te vergelijken @word-not-needed(te)
    taking-precautions.4:
      say: P op=on>at deze=this markt=market | V moet=must | S je=you | Vb afdingen=haggle , | L2@linker-takes-first-place(anders) anders=otherwise@otherwise-with(anders) | V2 betaal=pay | S2 je=you | O2 twee=two>twice keer=time-occasion>twice zoveel=as+much .
      clauses: 2=main
      also: S V (P Vb) , L2 V2 S2 O2
      not: betaal je > je betaalt @linker-takes-first-place(anders) / betaalt je @form-of-word(je_betaalt,betaal_je) / betalen je @verb-agrees
    taking-precautions.5:
      say: V formuleer=formulate+IMPERATIVE | O uw=your:uw+POLITE eisen=requirement | X [ alstublieft=please:alstublieft+POLITE ] | M duidelijk=clearly , | L2@linker-takes-first-place(anders) anders=otherwise@otherwise-with(anders) | V2 ontstaan=arise>exist | X2 er=PLACEHOLDER | T2 vanaf=from:vanaf het=DEFINITE begin=outset | S2 misverstanden=misunderstanding .
      clauses: 2=main
      also:
        - (V (O X) M / X , V O M / V X M O) , L2 V2 X2 (T2 S2)
        - V O M , X , L2 V2 X2 (T2 S2)
        - (V (O X) M / X , V O M / V X M O) , L2 V2 T2 S2 ~X2
    story.1:
      say: S Mia=mia | V wilde=want+PAST | O de=DEFINITE lege=empty werkplaats=workshop van=of meneer_Silva=mr-silva | Vb huren=rent-verb , | L2 maar=but | V2 vreesde=fear-verb+PAST | L3 dat=that-clause | S3 de=DEFINITE huur=rent-noun>price | C3 onbetaalbaar=prohibitive | V3 zou=FUTURE+PAST zijn=be .
      clauses: 2=main 3=O2
    story.2:
      say: S ze=she | V bereidde=prepare+PAST | O een=INDEFINITE uitgebreid=elaborate betoog=speech:het_betoog | Vb voor=prepare+PART , | L2 voor_het_geval=in-case | S2 ze=she | M2 bij=at>with hem=he | V2 moest=must+PAST afdingen=haggle .
    story.3:
      say: S u=you:u+POLITE | V mag=may-allowed | O hem=he>it | M gratis=for-free | Vb gebruiken=use , | L2 op_voorwaarde=on-condition-that dat=that-clause | S2 u=you:u+POLITE | T2 op=on zondag=sunday | O2 thee=tea | M2 met=with me=i | V2 drinkt=drink .
    story.4:
      say: S u=you:u+POLITE | V moet=must | O mij=i | Ob de=DEFINITE taart=cake | Vb laten=let meebrengen=bring:meebrengen , | L2@linker-takes-first-place(anders) anders=otherwise | V2 kan=can | S2 ik=i | O2 uw=your:uw+POLITE aanbod=offer-noun | X2 niet=not | V2b aannemen=accept:aannemen .
      clauses: 2=main
    story.5:
      say: S hun=their zondagse=sunday thee=tea | V werd=become+PAST | C de=DEFINITE enige=only-adj afspraak=appointment | M2 waarvoor=RELATIVE+for | S2 Mia=mia | T2 nooit=never | C2 te=too laat=late | V2 kwam=come+PAST>be .
      clauses: 2=in-C
  questions:
    - Wat wil meneer Silva ervoor terug? | Gezelschap op zondag. | Hulp in de tuin. | Een klein beetje huur.
    - Waar staat Mia op? | Dat zij de taart meebrengt. | Dat zij de muren schildert. | Dat ze een contract tekenen.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: De ene gebeurtenis direct na de andere
      shape:
        - nauwelijks had S … Vb of S V …
        - S had … nog niet Vb of S V …
      notes: as-soon-as-with(nauwelijks) fixed-pair(nauwelijks,of) linker-between-clauses
    not-until-then:
      name: Benadrukken hoe laat iets gebeurt
      shape:
        - pas toen S … V , V S …
        - S V pas als S … V
      notes: only-after-with(pas) word-for-this-sense(pas,alleen) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T nauwelijks=no-sooner@as-soon-as-with(nauwelijks) | V waren=AUXILIARY+PAST | S we=we | P in=into de=DEFINITE kano=canoe | Vb gestapt=step-verb+PARTICIPLE>climb | L2 of=or>than@fixed-pair(nauwelijks,of) | S2 hij=he>it | V2 begon=begin+PAST | V2b te=INFINITIVE zinken=sink-verb .
      clauses: 2=main
      also:
        - S V T P Vb L2 S2 V2 V2b
        - nauwelijks waren we de kano in gestapt of hij begon te zinken.
        - we waren nauwelijks de kano in gestapt of hij begon te zinken.
      not: of hij begon > dan hij begon / als hij begon @fixed-pair(nauwelijks,of) / of begon hij @linker-between-clauses
    instant-succession.2:
      say: S de=DEFINITE storm=storm | V had=AUXILIARY+PAST | O de=DEFINITE stad=town | T nog=yet>no-sooner niet=not@as-soon-as-with(nog_niet) | Vb bereikt=reach+PARTICIPLE | L2 of=or>than@fixed-pair(nog_niet,of) | S2 de=DEFINITE lampen=light-lamp | V2 begonnen=begin+PAST | V2b te=INFINITIVE flikkeren=flicker .
      clauses: 2=main
      also: (S V T / T V S) O Vb L2 S2 V2 V2b
    instant-succession.3:
      say: T nauwelijks=hardly@as-soon-as-with(nauwelijks) | V had=AUXILIARY+PAST | S ik=i | O het=DEFINITE hek=gate:het_hek | Vb geopend=open+PARTICIPLE | L2 of=or>when-link@fixed-pair(nauwelijks,of) | S2 een=INDEFINITE woeste=ferocious gans=goose | V2 viel=attack+PAST | O2 me=i | V2b aan=attack+PART .
      clauses: 2=main
      also: S V (O T) Vb L2 S2 V2 O2 V2b
      not: had ik > ik had @verb-second / was ik @auxiliary-choice(openen,hebben) / heb ik @earlier-past-with(had)
    instant-succession.4:
      say: T nauwelijks=no-sooner@as-soon-as-with(nauwelijks) | V hadden=AUXILIARY+PAST | S ze=they | O de=DEFINITE aandelen=share-stock | Vb gekocht=buy+PARTICIPLE | L2 of=or>than | S2 de=DEFINITE koers=price:de_koers | V2 kelderde=plummet+PAST .
      clauses: 2=main
      also: S V (O T) Vb L2 S2 V2
      not: of > dan / dat / als @fixed-pair(nauwelijks,of)
    instant-succession.5:
      say: S Tom=tom | V had=AUXILIARY+PAST | O de=DEFINITE vis=fish | T amper=barely@as-soon-as-with(amper) | P op=on tafel=table | Vb gezet=put:zetten+PARTICIPLE | L2 of=or>when-link@fixed-pair(amper,of) | S2 de=DEFINITE kat=cat | V2 dook=plunge+PAST>pounce | P2 erop=on+it .
      clauses: 2=main
      also: (T V S / S V T) O P Vb L2 S2 V2 P2
    not-until-then.1:
      say: X@only-after-with(pas) pas=only:pas@word-for-this-sense(pas,alleen) | L2 nadat=after:nadat | S2 ik=i | V2 had=AUXILIARY+PAST | V2b betaald=pay+PARTICIPLE , | V besefte=realize+PAST | S ik=i | C3 hoe=how naïef=naive | S3 ik=i | V3 was=AUXILIARY+PAST | V3b geweest=be+PARTICIPLE .
      clauses: 3=O
      also:
        - (X L2 S2 (V2 V2b) , V S / S V X L2 S2 (V2 V2b) / L2 S2 (V2 V2b) , V S X) C3 S3 (V3 V3b)
        - S V X C3 S3 (V3 V3b) L2 S2 (V2 V2b)
      not: besefte ik > ik besefte @verb-first-after-clause / deed ik beseffen @word-not-needed(deed) / besef ik @tense-matches-time
    not-until-then.2:
      say: X@only-after-with(pas) pas=only:pas>not+until | L2 toen=when-link:toen | S2 de=DEFINITE mist=fog | V2 optrok=clear-disperse+PAST , | V zagen=see+PAST | S we=we | O het=DEFINITE silhouet=silhouette van=of het=DEFINITE kasteel=castle .
      also:
        - S V (O X) L2 S2 V2
        - L2 S2 V2 , V S (X O)
        - S V X L2 S2 V2 O
        - we zagen het silhouet van het kasteel niet tot de mist optrok.
      not: pas toen > niet tot @only-after-with(pas) / pas als @word-for-this-sense(toen,als) / pas dan @word-for-this-sense(toen,dan)
    not-until-then.3:
      say: T pas=only:pas@only-after-with(pas) na=after [ een=INDEFINITE ] lang=long onderzoek=investigation | V gaf=admit+PAST | S de=DEFINITE directeur=director | Vb toe=admit+PART | O2 smeergeld=bribe | V2 te=INFINITIVE hebben=AUXILIARY | V2b aangenomen=take:aannemen+PARTICIPLE .
      clauses: 2=O
      also:
        - (T V S / S V T) Vb O2 (V2 V2b)
        - na een lang onderzoek gaf de directeur pas toe smeergeld te hebben aangenomen.
        - na een lang onderzoek gaf de directeur pas toe smeergeld aangenomen te hebben.
        - de directeur gaf na een lang onderzoek pas toe smeergeld te hebben aangenomen.
        - de directeur gaf na een lang onderzoek pas toe smeergeld aangenomen te hebben.
    not-until-then.4:
      say: S deze=this zaden=seed | V ontkiemen=sprout | X pas=only:pas>not+until@only-after-with(pas) | L2 als=when-link:als | S2 de=DEFINITE grond=soil | C2 warm=warm genoeg=enough | V2 is=be .
      also:
        - X L2 S2 C2 V2 , V S
        - L2 S2 C2 V2 , V S X
      not: pas als > pas tot @fixed-pair(pas,als) / pas toen @word-for-this-sense(als,toen) / pas dat @when-with(als)
    not-until-then.5:
      say: X@only-after-with(pas) pas=only:pas | L2 als=when-link:als | S2 jullie=you-plural | O2 de=DEFINITE top=summit | V2 bereiken=reach , | V zien=see | S jullie=you-plural | O het=DEFINITE hele=whole panorama=panorama .
      also:
        - S V (O X) L2 S2 O2 V2
        - L2 S2 O2 V2 , V S (X O)
    story.1:
      say: T nauwelijks=no-sooner | V had=AUXILIARY+PAST | S Leo=leo | O de=DEFINITE brug=bridge | Vb bereikt=reach+PARTICIPLE | L2 of=or>than | S2 hij=he | V2 zag=see+PAST | O2 een=INDEFINITE handje=hand+small | P2 in=in de=DEFINITE rivier=river .
      clauses: 2=main
    story.2:
      say: S hij=he | V dook=plunge+PAST | M instinctief=instinctively | P het=DEFINITE ijskoude=icy water=water in=into | L2 en=and | V2 vocht=fight+PAST | M2 fel=fiercely | O2 tegen=against de=DEFINITE stroming=current-water .
      clauses: 2=main
    story.3:
      say: X@only-after-with(pas) pas=only:pas | L2 nadat=after:nadat | S2 hij=he | V2 was=AUXILIARY+PAST teruggezwommen=back+swim , | V merkte=notice+PAST | S hij=he | L3 dat=that-clause | S3 hij=he | O3 een=INDEFINITE grote=large pop=doll | V3 had=AUXILIARY+PAST gered=rescue+PARTICIPLE .
      clauses: 3=O
    story.4:
      say: S de=DEFINITE situatie=situation | V leek=seem+PAST | C belachelijk=ludicrous , | L2 tot=until | S2 Sara's=sara+POSSESSIVE dochtertje=daughter+small | M2 in=in tranen=tear | P2 naar=to>toward hem=he toe=DIRECTIONAL | V2 kwam=come+PAST rennen=run .
    story.5:
      say: S ze=she | V zoekt=search | O die=that pop=doll | T al=already de=DEFINITE hele=whole>all dag=day , | L2 dus=so | T2 nu=now | V2 ben=be | S2 jij=you | C2 haar=her held=hero-brave>hero .
      clauses: 2=main
  questions:
    - Wat haalde Leo uit de rivier? | Een pop. | Een kind. | Een hond.
    - Wie was het blijst met de redding? | Sara's dochter. | Toms zusje. | Mia's baas.

likeness:
  title: Gelijkenis
  patterns:
    imagined-likeness:
      name: Vergelijken met iets denkbeeldigs
      shape: S V … alsof S … V
      notes: as-if-with(alsof) verb-last-after(alsof)
      forms: ze wist het → alsof ze het wist
    drawing-a-parallel:
      name: Een parallel trekken
      shape:
        - zoals S … V , zo V S …
        - S V … , net zoals S … V
      notes: just-as-with(zoals) correlative-opens-main(zo) verb-last-after(zoals)
  sentences:
    imagined-likeness.1:
      say: S hij=he | V praat=talk | R tegen=to:tegen zijn=his collega's=colleague | L2 alsof=as-if@as-if-with(alsof) | S2 ze=they | C2 zijn=his ondergeschikten=subordinate | V2 zijn=be .
      also: R V S L2 S2 C2 V2
      not: alsof > zoals @word-for-this-sense(alsof,zoals) / als dat / zo @as-if-with(alsof)
    imagined-likeness.2:
      say: S ze=she | V glimlachte=smile+PAST | M zelfvoldaan=smugly , | L2 alsof=as-if@as-if-with(alsof) | S2 ze=she | O2 het=DEFINITE antwoord=answer-noun | T2 vanaf=from:vanaf het=DEFINITE begin=beginning | V2 had=AUXILIARY+PAST | V2b geweten=know+PARTICIPLE .
      also:
        - (S V M / M V S) , L2 S2 (O2 T2) (V2 V2b)
        - L2 S2 (O2 T2) (V2 V2b) , V S M
    imagined-likeness.3:
      say: M waarom=why | V kijk=look:aankijken | S je=you | O me=i | Vb aan=look:aankijken+PART | L2 alsof=as-if@as-if-with(alsof) | S2 ik=i | O2 iets=something tactloos=insensitive | V2 heb=AUXILIARY | V2b gezegd=say+PARTICIPLE ?
      also: M V S O Vb L2 S2 O2 V2b V2
      not: alsof ik iets tactloos heb > alsof ik heb iets tactloos / alsof heb ik iets tactloos @verb-last-after(alsof) / zoals ik iets tactloos heb @word-for-this-sense(alsof,zoals)
    imagined-likeness.4:
      say: S de=DEFINITE oude=old wasmachine=washing-machine | V dreunt=rumble:dreunen | L2 alsof=as-if@as-if-with(alsof) | X2@existence-with(er) [ er=PLACEHOLDER ] | S2 een=INDEFINITE trein=train | P2 door=through de=DEFINITE keuken=kitchen | V2 rijdt=drive>pass .
      also: S V L2 X2 S2 V2 P2
    imagined-likeness.5:
      say: S we=we | V gebruiken=use | O water=water | L2 alsof=as-if@as-if-with(alsof) | S2 de=DEFINITE hulpbronnen=resource van=of onze=our planeet=planet | C2 onbeperkt=limitless | V2 zijn=be .
      not: onbeperkt zijn > zijn onbeperkt @verb-last-after(alsof) / onbeperkt is @verb-agrees / onbeperkt te zijn @word-not-needed(te)
    drawing-a-parallel.1:
      say: L2 zoals=just-as:zoals@just-as-with(zoals) | S2 een=INDEFINITE hardloper=runner | O2 uithoudingsvermogen=stamina | V2 nodig=need+PART heeft=need , | L@correlative-opens-main(zo) [ zo=thus ] | V heeft=need | S een=INDEFINITE schrijver=writer | O geduld=patience | Vb nodig=need+PART .
      also: S V O Vb , L2 S2 O2 V2
      not: zo heeft een schrijver > zo een schrijver heeft @verb-second / dus heeft een schrijver / als heeft een schrijver @fixed-pair(zoals,zo)
    drawing-a-parallel.2:
      say: L2 zoals=just-as:zoals@just-as-with(zoals) | S2 een=INDEFINITE lied=song | O2 herinneringen=memory-recollection | V2 kan=can oproepen=evoke , | L@correlative-opens-main(zo) [ zo=thus ] | V kan=can | S een=INDEFINITE bekende=familiar geur=smell-noun | O dat=that@stand-in-word(dat) | X ook=also .
      also:
        - L2 S2 O2 V2 , L V X S O
        - zoals een lied herinneringen oproepen kan, zo kan een bekende geur dat ook.
        - een bekende geur kan herinneringen oproepen, zoals een lied dat ook kan.
        - een bekende geur kan herinneringen oproepen, zoals een lied dat kan.
        - een bekende geur kan ook herinneringen oproepen, zoals een lied dat kan.
        - zoals een lied dat kan, zo kan ook een bekende geur herinneringen oproepen.
    drawing-a-parallel.3:
      say: L2 zoals=just-as:zoals@just-as-with(zoals) | S2 parasieten=parasite | O2 een=INDEFINITE boom=tree | V2 verzwakken=weaken , | L@correlative-opens-main(zo) [ zo=thus ] | V verzwakt=weaken | S bedrog=deceit | O een=INDEFINITE vriendschap=friendship .
      also: S V O , L2 S2 O2 V2
      not: zoals parasieten een boom verzwakken > zoals parasieten verzwakken een boom @verb-last-after(zoals) / alsof parasieten een boom verzwakken @word-for-this-sense(zoals,alsof) / zodat parasieten een boom verzwakken @word-for-this-sense(zoals,zodat)
    drawing-a-parallel.4:
      say: L2 zoals=just-as:zoals@just-as-with(zoals) | S2 ik=i | M2 van=from mijn=my voorgangster=predecessor:de_voorgangster | V2 heb=AUXILIARY | V2b geleerd=learn+PARTICIPLE , | L@correlative-opens-main(zo) [ zo=thus ] | V zult=FUTURE | S u=you:u+POLITE | M van=from mij=i | Vb leren=learn .
      also:
        - L2 S2 (M2 (V2 V2b)) , L V S (M Vb)
        - S V (M Vb) , L2 S2 (M2 (V2 V2b))
      not: zult u > u zult @verb-second / zullen u / zul u @verb-agrees
    drawing-a-parallel.5:
      say: S kinderen=child | V zijn=be | M voor=for geruststelling=reassurance | C afhankelijk=rely:afhankelijk_zijn_van | O van=of>on hun=their ouders=parent , | L2 [ net=exactly:net ] zoals=just-as:zoals@just-as-with(net_zoals) | S2 planten=plant | C2 afhankelijk=rely:afhankelijk_zijn_van | V2 zijn=be | O2@long-phrase-last van=of>on licht=light .
      also:
        - (S V M (C O) / S V C O M / M V S (C O)) , L2 S2 (C2 (V2 O2) / O2 C2 V2)
        - L2 S2 (C2 (V2 O2) / O2 C2 V2) , V S (M (C O) / C O M)
        - (S V M (C O) / S V C O M / M V S (C O)) , L2 S2 O2 ~C2 ~V2
    story.1:
      say: S Toms=tom+POSSESSIVE nieuwe=new leerling=apprentice | V staarde=stare+PAST | O naar=to>at haar=her aangebrande=burn-intransitive+PARTICIPLE>burn saus=sauce | L2 alsof=as-if | S2 de=DEFINITE wereld=world | V2 was=AUXILIARY+PAST vergaan=end-verb:vergaan+PARTICIPLE .
    story.2:
      say: L2 zoals=just-as:zoals | S2 een=INDEFINITE kind=child | V2 leert=learn lopen=walk | L3 door=by | V3 te=INFINITIVE vallen=fall , | L@correlative-opens-main(zo) zo=thus | V leert=learn | S een=INDEFINITE kok=cook-noun | M van=from>through fouten=mistake .
      clauses: 3=under-2
    story.3:
      say: S hij=he | V haalde=take-out+PAST | O een=INDEFINITE pikzwarte=completely+black koekenpan=frying-pan | Vb tevoorschijn=take-out+PART | L2 en=and | V2 hield=hold+PAST | O2 die=that>it | V2b vast=hold+PART | L3 alsof=as-if | S3 het=it | C3 een=INDEFINITE kostbare=precious edelsteen=gem | V3 was=be+PAST .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first deze=this | V heb=AUXILIARY | S ik=i | T op=on mijn=my eerste=first dag=day als=as kok=cook-noun | Vb laten=let aanbranden=burn-intransitive>burn , | L2 en=and | S2 de=DEFINITE brandweer=firefighter:de_brandweer | V2 moest=must+PAST | T2 twee_keer=twice | V2b komen=come .
      clauses: 2=main
    story.5:
      say: S ze=she | V lachte=laugh+PAST | L2 en=and | V2 begon=begin+PAST | M2 opnieuw=again:opnieuw , | L3 en=and | T3 nu=now | V3 hangen=hang | X3 er=PLACEHOLDER | S3 twee=two zwarte=black koekenpannen=frying-pan | P3 boven=over het=DEFINITE fornuis=stove .
      clauses: 2=main 3=main
  questions:
    - Waarom was de leerling van streek? | Ze had een saus laten aanbranden. | Ze had een bord gebroken. | Tom had tegen haar geschreeuwd.
    - Wie had de oude pan verpest? | Tom. | Omar. | Nina.

degrees:
  title: Gradaties
  patterns:
    even-less-likely:
      name: Iets nog onwaarschijnlijkers uitsluiten
      shape:
        - S V niet … , laat staan …
        - S V nooit … , laat staan dat S … V
      notes: let-alone-with(laat_staan) fixed-expression(laat_staan)
    correcting-an-impression:
      name: Een verkeerde indruk rechtzetten
      shape:
        - S V verre van C
        - S V niet zozeer … als wel …
        - in plaats van … te V , V S juist …
      notes: far-from-with(verre_van) not-so-much-with(niet_zozeer) contrast-with(juist)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kan=can | X amper=barely | O een=INDEFINITE ei=egg | Vb koken=boil , | L2 laat_staan=let-alone@let-alone-with(laat_staan) | O2 een=INDEFINITE uitgebreid=elaborate diner=dinner:het_diner | V2 bereiden=prepare:bereiden+INFINITIVE .
      not: laat_staan > laat_alleen / laten_staan / laat_zitten @fixed-expression(laat_staan)
    even-less-likely.2:
      say: S ik=i | V heb=have | O geen=none>not tijd=time | L2 om=LINKER | O2 de=DEFINITE samenvatting=synopsis | V2 te=INFINITIVE lezen=read , | L3 laat_staan=let-alone@let-alone-with(laat_staan) | O3@repeat-left-out het=DEFINITE hele=whole scenario=screenplay .
      clauses: 2=in-O
      also:
        - S V O L2 O2 , L3 O3 , V2
        - S V O O2 V2 , L3 O3 ~L2
    even-less-likely.3:
      say: S we=we | V kunnen=can | X ons=REFLEXIVE | O geen=none>not appartement=apartment in=in een=INDEFINITE buitenwijk=suburb>suburban | Vb veroorloven=afford , | L2 laat_staan=let-alone@let-alone-with(laat_staan) | O2@repeat-left-out een=INDEFINITE huis=house aan=on:aan het=DEFINITE water=water>waterfront .
      also: we kunnen ons geen appartement veroorloven in een buitenwijk, laat staan een huis aan het water.
      not: laat_staan een huis > laat_staan geen huis @single-negative(geen) / laat_staan niet een huis @word-not-needed(niet) / laat_alleen een huis @fixed-expression(laat_staan)
    even-less-likely.4:
      say: S zelfs=even een=INDEFINITE professional=professional-noun | V zou=CONDITIONAL | X niet=not | M met=with zo'n=such precisie=precision | Vb kunnen=can werken=work , | L2 laat_staan=let-alone@let-alone-with(laat_staan) | S2@repeat-left-out een=INDEFINITE amateur=amateur .
      also:
        - S V X Vb M , L2 S2
        - (S V M / M V S) X Vb , L2 S2
    even-less-likely.5:
      say: S hij=he | V toonde=show:tonen+PAST | T nooit=never | O [ enig=any ] berouw=remorse , | L2 laat_staan=let-alone@let-alone-with(laat_staan) dat=that-clause | S2 hij=he | X2 zich=REFLEXIVE | M2 voor=for zijn=his onvergeeflijke=inexcusable gedrag=behavior | V2 verontschuldigde=apologize+PAST .
      also: (S V T / T V S) O , L2 S2 X2 (M2 V2)
      not: dat hij zich > hij zich @word-needed(dat) / dat hij @reflexive-verb(zich) / of hij zich @fixed-expression(laat_staan_dat)
    correcting-an-impression.1:
      say: "S de=DEFINITE dorpelingen=villager | V waren=be+PAST | C verre_van=far-from@far-from-with(verre_van) vijandig=hostile : | S2 ze=they | V2 nodigden=invite+PAST | O2 ons=we | V2b uit=invite+PART | L3 [ om=LINKER ] | O3 hun=their maaltijd=meal | V3 te=INFINITIVE delen=share ."
      clauses: 2=main 3=under-2
      not: verre_van > ver_uit / veel_van / verre @fixed-expression(verre_van)
    correcting-an-impression.2:
      say: S de=DEFINITE waarde=value van=of deze=this ring=ring | V is=be | C niet=not zozeer=so-degree+much@not-so-much-with(niet_zozeer) financieel=financial | Cb als=as [ wel=CONTRAST ] emotioneel=sentimental .
      not: als wel > zo wel / of wel @fixed-pair(niet_zozeer,als_wel) / wel als @word-before-word(als,wel)
    correcting-an-impression.3:
      say: L2 in_plaats_van=instead-of>far-from | O2 tijd=time | V2 te=INFINITIVE besparen=save-economize , | V bemoeilijken=complicate | S deze=this bureaucratische=bureaucratic procedures=procedure | O ons=our werk=work-noun | X [ juist=precisely>CONTRAST@contrast-with(juist) ] | M enorm=enormously .
      also:
        - S V O X M , L2 O2 V2
        - L2 O2 V2 , V S X O M
        - S V , L2 O2 V2 , O X M
    correcting-an-impression.4:
      say: S haar=her succes=success | V komt=come | M niet=not zozeer=so-degree+much@not-so-much-with(niet_zozeer) door=by>from geluk=luck | Mb als=as [ wel=CONTRAST ] door=by>from plichtsgetrouw=conscientious werk=work-noun .
      not: zozeer > zeer / zo'n / zoals @fixed-pair(niet_zozeer,als_wel)
    correcting-an-impression.5:
      say: "S uw=your:uw+POLITE boek=book | V is=be | C verre_van=far-from@far-from-with(verre_van) oppervlakkig=superficial : | S2 het=it | V2 werpt=raise-question | O2 diepgaande=profound vragen=question | V2b op=raise-question+PART | M2@long-phrase-last over=about onrecht=injustice ."
      clauses: 2=main
      also: "S V C : S2 V2 O2 M2 V2b"
    story.1:
      say: T voor=before:voor haar=her eerste=first openbare=public lezing=lecture | V kon=can+PAST | S Nina=nina | X zich=REFLEXIVE | Xb niet=not | Vb ontspannen=relax , | L2 laat_staan=let-alone | V2 slapen=sleep+INFINITIVE .
    story.2:
      say: S ik=i | V ben=be | X niet=not zozeer=so-degree+much | C bang=afraid | M voor=for>of het=DEFINITE spreken=speak | Mb als=as wel=CONTRAST voor=for>of de=DEFINITE vragen=question van=of die=that excentrieke=eccentric professor=professor .
    story.3:
      say: X@comment-first tot=to:tot haar=her ontzetting=dismay | V zat=sit+PAST>PROGRESSIVE | S de=DEFINITE professor=professor | T de=DEFINITE hele=whole>throughout lezing=lecture | Vb te=INFINITIVE fronsen=frown , | L2 en=and | T2 daarna=then:daarna | V2 stak=raise:opsteken+PAST | S2 hij=he | O2 zijn=his hand=hand | V2b op=raise:opsteken+PART .
      clauses: 2=main
    story.4:
      say: L2 in_plaats_van=instead-of>far-from | O2 haar=her onderzoek=research | V2 te=INFINITIVE bekritiseren=criticize , | V noemde=call-name+PAST | S hij=he | O het=it | X juist=precisely>CONTRAST | C scherpzinnig=insightful | L3 en=and | V3 bood=offer+PAST | S3 hij=he | V3b aan=offer+PART | V4 samen=collaborate+PART te=INFINITIVE werken=collaborate .
      clauses: 3=main 4=O3
    story.5:
      say: S hij=he | V had=AUXILIARY+PAST | X alleen_maar=only:alleen_maar | Vb zitten=sit>PROGRESSIVE fronsen=frown | L2 omdat=because | S2 hij=he | O2 zijn=his bril=glasses | P2 in=in>on de=DEFINITE trein=train | V2 had=AUXILIARY+PAST laten_liggen=leave-behind:laten_liggen .
  questions:
    - Wat bood de professor aan? | Met Nina samen te werken. | Haar lezing te publiceren. | Haar fouten te verbeteren.
    - Waarom had de professor zitten fronsen? | Hij had zijn bril niet bij zich. | Hij kon het niet goed verstaan. | Hij had hoofdpijn.
