imagining:
  title: Stel je voor
  patterns:
    unreal-condition:
      name: Je een andere situatie voorstellen
      shape:
        - als S … had , zou S … Vb
        - S zou … Vb als S … was
      notes: unreal-condition-with(als) past-form-for-unreal unreal-result-with(zou)
      forms:
        - ik heb → als ik had
        - ik leer → ik zou leren
        - we kopen → we zouden kopen
    making-wishes:
      name: Een wens uitspreken
      shape:
        - S wou dat S … V
        - S zou willen dat S … V
      notes: wish-with(wou_dat) past-form-for-unreal verb-last-after(dat)
      forms:
        - ik heb tijd → ik wou dat ik tijd had
        - je kunt → ik wou dat je kon
  sentences:
    unreal-condition.1:
      say: L2 als=if@unreal-condition-with(als) | S2 ik=i | O2 meer=more tijd=time | V2 had=have+PAST@past-form-for-unreal , | V zou=CONDITIONAL@unreal-result-with(zou) | S ik=i | O nog=still>other een=INDEFINITE taal=language | Vb leren=learn .
      also:
        - S V O Vb L2 S2 O2 V2
        - S V , L2 S2 O2 V2 , O Vb
      not: had , zou ik > had , ik zou @verb-first-after-clause / heeft , zou ik @past-form-for-unreal / had , zouden ik @verb-agrees
    unreal-condition.2:
      say: O wat=what | V zou=CONDITIONAL@unreal-result-with(zou) | S je=you | Vb doen=do | L2 als=if | S2 je=you | C2 miljonair=millionaire | V2 was=be+PAST@past-form-for-unreal ?
      also: L2 S2 C2 V2 , O V S Vb
      not: miljonair was > was miljonair @verb-last-after(als) / miljonair waren @verb-agrees / miljonair zijn @past-form-for-unreal
    unreal-condition.3:
      say: L2 als=if | S2 onze=our salarissen=salary | C2 hoger=high+COMPARATIVE | V2 waren=be+PAST@past-form-for-unreal , | V zouden=CONDITIONAL@unreal-result-with(zouden) | S we=we | O een=INDEFINITE groter=big+COMPARATIVE appartement=apartment | Vb kopen=buy .
      also:
        - S V O Vb L2 S2 C2 V2
        - S V , L2 S2 C2 V2 , O Vb
      not: kopen > te kopen @word-not-needed(te) / gekocht / koopt @verb-form-after(zouden,INFINITIVE)
    unreal-condition.4:
      say: S fietsers=cyclist | V zouden=CONDITIONAL@unreal-result-with(zouden) | X zich=REFLEXIVE | C veiliger=safe+COMPARATIVE | Vb voelen=feel | L2 als=if | S2 deze=this tunnel=tunnel | O2 betere=good+COMPARATIVE verlichting=lighting | V2 had=have+PAST .
      also:
        - L2 S2 O2 V2 , V S X C Vb
        - S V X , L2 S2 O2 V2 , C Vb
    unreal-condition.5:
      say: L2 als=if | S2 [ de=DEFINITE ] bijen=bee | V2 verdwenen=disappear+PAST@past-form-for-unreal , | V zouden=CONDITIONAL | S veel=many plantensoorten=plant+species | X niet=not | Vb overleven=survive .
      also:
        - S V X Vb L2 S2 V2
        - S V , L2 S2 V2 , X Vb
    making-wishes.1:
      say: S ik=i | V wou=want+PAST>wish@wish-with(wou_dat) | L2 dat=that-clause | S2 ik=i | T2 's_ochtends=in+morning | O2 meer=more energie=energy | V2 had=have+PAST@past-form-for-unreal .
      clauses: 2=O
      also: S V L2 S2 O2 V2 T2
      not: had > heb / hebben @past-form-for-unreal / hadden @verb-agrees
    making-wishes.2:
      say: S ik=i | V wou=want+PAST>wish@wish-with(wou_dat) | L2 dat=that-clause | S2 mijn=my huisgenoot=roommate | X2 niet=not | M2 zo=so-degree hard=loudly:hard | V2 snurkte=snore+PAST .
      clauses: 2=O
      not: niet zo hard snurkte > snurkte niet zo hard @verb-last-after(dat) / niet zo hard snurken @past-form-for-unreal / geen zo hard snurkte @word-for-this-sense(niet,geen)
    making-wishes.3:
      say: S Sara=sara | V zou=CONDITIONAL | Vb willen=want>wish@wish-with(zou_willen) | L2 dat=that-clause | S2 haar=her rooster=schedule in=in>at het=DEFINITE ziekenhuis=hospital | C2 flexibeler=flexible+COMPARATIVE | V2 was=be+PAST .
      clauses: 2=O
    making-wishes.4:
      say: S we=we | V zouden=CONDITIONAL | Vb willen=want>wish@wish-with(zouden_willen) | L2 dat=that-clause | S2 je=you | O2 deze=this regenboog=rainbow | M2 [ samen=together ] met=with ons=we | V2 kon=can+PAST@past-form-for-unreal zien=see .
      clauses: 2=O
      also:
        - S V Vb L2 S2 (M2 O2 V2 / O2 V2 M2)
        - we zouden willen dat je deze regenboog samen met ons zag.
        - we zouden willen dat je samen met ons deze regenboog zag.
        - we zouden willen dat je deze regenboog samen met ons zien kon.
        - we zouden willen dat je deze regenboog met ons samen kon zien.
      not: kon zien > kunnen zien @past-form-for-unreal / kon zag @one-verb-changes / kon te zien @word-not-needed(te)
    making-wishes.5:
      say: V zou=CONDITIONAL | S u=you:u+POLITE | T weleens=ever:weleens | Vb willen=want>wish@wish-with(zou_willen) | L2 dat=that-clause | S2 u=you:u+POLITE | P2 in=in een=INDEFINITE rustige=quiet buitenwijk=suburb | V2 woonde=live+PAST ?
      clauses: 2=O
      also: V S T Vb L2 S2 V2 P2
    story.1:
      say: M moe=tired en=and somber=gloomy | V staat=stand>PROGRESSIVE | S Tom=tom | P in=in zijn=his hete=hot keuken=kitchen | O aardappels=potato | Vb te=INFINITIVE schillen=peel .
    story.2:
      say: S ik=i | V wou=want+PAST>wish | L2 dat=that-clause | S2 ik=i | O2 een=INDEFINITE jacht=yacht | V2 had=have+PAST | M2@long-phrase-last in_plaats_van=instead-of een=INDEFINITE restaurant=restaurant .
      clauses: 2=O
    story.3:
      say: O wat=what | V zou=CONDITIONAL | S je=you | T de=DEFINITE hele=whole>all dag=day | Vb doen=do | L2 als=if | S2 je=you | O2 een=INDEFINITE jacht=yacht | V2 had=have+PAST ?
    story.4:
      say: S ik=i | V zou=CONDITIONAL | P naar=to een=INDEFINITE eiland=island | Vb varen=sail | L2 en=and | R2 voor=for de=DEFINITE dorpelingen=villager | O2 een=INDEFINITE visstoofpot=fish+stew | V2@verb-after-object koken=cook .
      clauses: 2=main
    story.5:
      say: X gefeliciteerd=congratulations , | S je=you | V hebt=AUXILIARY | T zojuist=just:zojuist | O nog=still>other een=INDEFINITE restaurant=restaurant | Vb geopend=open+PARTICIPLE !
  questions:
    - Wat doet Tom terwijl hij wegdroomt? | Hij schilt aardappels. | Hij doet de afwas. | Hij bakt brood.
    - Wat zou Tom op het eiland doen? | Voor de mensen koken. | Op het strand slapen. | Een huis bouwen.

regrets:
  title: Spijt
  patterns:
    unreal-past:
      name: Je een ander verleden voorstellen
      shape:
        - als S … had Vb , had S … Vb
        - als S … was Vb , zou S … hebben Vb
      notes: unreal-past-with(had) verb-first-after-clause
      forms:
        - ik vertrek → als ik was vertrokken
        - ik haal → ik had gehaald, ik zou hebben gehaald
    past-mistakes:
      name: Wat er had moeten gebeuren
      shape:
        - S had … moeten Vb
        - S had … niet moeten Vb
      notes: should-have-with(had_moeten) verb-form-after(moeten,INFINITIVE) second-verb-last
      forms: ik moet lezen → ik had moeten lezen
  sentences:
    unreal-past.1:
      say: L2 als=if | S2 ik=i | T2 eerder=earlier>early | V2 was=AUXILIARY+PAST@auxiliary-choice(vertrekken,zijn) | V2b vertrokken=leave+PARTICIPLE , | V had=AUXILIARY+PAST@unreal-past-with(had) | S ik=i | O de=DEFINITE trein=train | Vb gehaald=catch-transport+PARTICIPLE .
      also:
        - L2 S2 T2 V2b V2 , V S O Vb
        - S V O Vb L2 S2 T2 (V2 V2b)
      not: was vertrokken , had ik > had vertrokken , had ik @auxiliary-choice(vertrekken,zijn) / ben vertrokken , had ik @unreal-past-with(was_vertrokken) / was vertrokken , ik had @verb-first-after-clause
    unreal-past.2:
      say: L2 als=if | S2 je=you | O2 het=DEFINITE recept=recipe | V2 had=AUXILIARY+PAST@unreal-past-with(had) | V2b gevolgd=follow+PARTICIPLE , | V waren=AUXILIARY+PAST | S de=DEFINITE pannenkoeken=pancake | X niet=not | Vb aangebrand=burn-intransitive+PARTICIPLE .
      also:
        - L2 S2 O2 V2b V2 , V S X Vb
        - S V X Vb L2 S2 O2 (V2 V2b)
      not: had gevolgd > hebt gevolgd @unreal-past-with(had_gevolgd) / had volgen @verb-form-after(had,PARTICIPLE) / hadden gevolgd @verb-agrees
    unreal-past.3:
      say: S we=we | V waren=AUXILIARY+PAST@unreal-past-with(waren) | T eerder=earlier>soon | Vb aangekomen=arrive+PARTICIPLE | L2 als=if | S2 we=we | O2 een=INDEFINITE andere=other route=route | V2 hadden=AUXILIARY+PAST | V2b gekozen=choose+PARTICIPLE .
      also:
        - S V T Vb L2 S2 O2 V2b V2
        - L2 S2 O2 (V2 V2b) , V S T Vb
      not: waren > hadden @auxiliary-choice(aankomen,zijn) / zijn @unreal-past-with(waren) / was @verb-agrees
    unreal-past.4:
      say: L2 als=if | S2 de=DEFINITE helikopter=helicopter | X2 niet=not | V2 was=AUXILIARY+PAST@unreal-past-with(was) | V2b gekomen=come+PARTICIPLE , | V zouden=CONDITIONAL@unreal-result-with(zouden) | S de=DEFINITE zeelieden=sailor+PLURAL | Vb@second-verb-follows zijn=AUXILIARY | Vc verdronken=drown+PARTICIPLE .
      also:
        - L2 S2 X2 (V2 V2b) , V S (Vb Vc)
        - S V (Vb Vc) L2 S2 X2 (V2 V2b)
    unreal-past.5:
      say: V zou=CONDITIONAL@unreal-result-with(zou) | S ze=she | O ontslag=resign | Vb@second-verb-follows hebben=AUXILIARY | Vc genomen=take+PARTICIPLE>resign | L2 als=if | S2 haar=her werkgever=employer | R2 haar=she | O2 meer=more | V2 had=AUXILIARY+PAST@unreal-past-with(had) | V2b betaald=pay+PARTICIPLE ?
      also:
        - V S O (Vb Vc) L2 S2 R2 O2 (V2 V2b)
        - L2 S2 R2 O2 (V2 V2b) , V S O (Vb Vc)
    past-mistakes.1:
      say: S ik=i | V had=AUXILIARY+PAST | O het=DEFINITE contract=contract | M zorgvuldiger=carefully:zorgvuldig+COMPARATIVE | Vb moeten=must>should@should-have-with(had_moeten) lezen=read .
      also: (O V S M / S V M O) Vb
      not: moeten lezen > gemoeten lezen @should-have-with(had_moeten) / moeten gelezen @verb-form-after(moeten,INFINITIVE) / moeten te lezen @word-not-needed(te)
    past-mistakes.2:
      say: S u=you:u+POLITE | V had=AUXILIARY+PAST | O een=INDEFINITE arts=doctor:de_arts | Vb moeten=must>should@should-have-with(had_moeten) raadplegen=consult | L2 voordat=before | S2 u=you:u+POLITE | O2 deze=this medicatie=medication | V2 innam=take-medicine+PAST .
      also:
        - L2 S2 O2 V2 , V S O Vb
        - S V , L2 S2 O2 V2 , O Vb
    past-mistakes.3:
      say: S we=we | V hadden=AUXILIARY+PAST | X niet=not | O al=all ons=our spaargeld=savings | M aan=on:aan meubels=furniture | Vb moeten=must>should@should-have-with(hadden_moeten) uitgeven=spend .
      also: S V (X O) (M Vb)
      not: moeten uitgeven > moeten uitgegeven @verb-form-after(moeten,INFINITIVE) / moesten uitgeven @one-verb-changes / gemoeten uitgeven @should-have-with(hadden_moeten)
    past-mistakes.4:
      say: S de=DEFINITE fabrikant=manufacturer | V had=AUXILIARY+PAST | O [ de=DEFINITE ] klanten=customer | Vb moeten=must>should@should-have-with(had_moeten) waarschuwen=warn | M@long-phrase-last voor=for>about de=DEFINITE defecte=faulty kabels=cable .
      also: S V O M Vb
    past-mistakes.5:
      say: V had=AUXILIARY+PAST | S ik=i | M rustiger=calmly+COMPARATIVE | O op=on>to haar=her kritiek=criticism | Vb moeten=must>should@should-have-with(had_moeten) reageren=respond ?
      also: V S (M Vb O / O M Vb)
      not: moeten reageren > moeten gereageerd @verb-form-after(moeten,INFINITIVE) / gemoeten reageren @should-have-with(had_moeten) / moeten te reageren @word-not-needed(te)
    story.1:
      say: S meneer_Silva=mr-silva | V komt=return | Vb terug=return+PART | P van=from een=INDEFINITE lange=long reis=trip | L2 en=and | V2 treft=find:aantreffen | O2 zijn=his tuin=garden | C2 vol=full onkruid=weed | V2b aan=find:aantreffen+PART .
      clauses: 2=main
    story.2:
      say: X het_spijt_me=sorry:het_spijt_me , | S ik=i | V had=AUXILIARY+PAST | O uw=your:uw+POLITE tuin=garden | Xb niet=not | Vb moeten=must>should verwaarlozen=neglect .
    story.3:
      say: T dan=then | V ontdekken=discover | S ze=they | P achter=behind de=DEFINITE heg=hedge | O een=INDEFINITE enorme=enormous pompoen=pumpkin .
    story.4:
      say: L2 als=if | S2 ik=i | P2 hier=here | V2 was=AUXILIARY+PAST geweest=be+PARTICIPLE , | V had=AUXILIARY+PAST | S ik=i | O deze=this plant=plant | M samen=together met=with het=DEFINITE onkruid=weed | Vb weggehaald=remove:weghalen+PARTICIPLE .
    story.5:
      say: S de=DEFINITE pompoen=pumpkin | V wint=win | O een=INDEFINITE prijs=prize , | L2 en=and | S2 Omar=omar | V2 noemt=call-name | O2 zichzelf=self:zichzelf | T2 nu=now | M2 trots=proudly | C2 tuinman=gardener .
      clauses: 2=main
  questions:
    - Waar groeit de pompoen? | Achter de heg. | Naast het hek. | Onder een bankje.
    - Waardoor is de pompoenplant blijven staan? | Omar heeft de tuin verwaarloosd. | Omar gaf hem elke dag water. | Meneer Silva had hem afgedekt.

getting-things-done:
  title: Dingen regelen
  patterns:
    having-things-done:
      name: Iets laten doen
      shape:
        - S laat O Vb
        - S heeft O laten Vb
      notes: have-done-with(laten) verb-form-after(laten,INFINITIVE)
      forms: repareren → ik laat het repareren → ik heb het laten repareren
    making-and-letting:
      name: Iemand ergens toe brengen of iets toestaan
      shape:
        - S laat O … Vb
        - S doet O … Vb
        - S mag van … Vb
      notes: causative-with(laten) permission-with(laten) causative-with(doen)
      forms:
        - laten → liet, lieten
        - ik denk aan haar → het doet me aan haar denken
  sentences:
    having-things-done.1:
      say: S ik=i | V heb=AUXILIARY | O mijn=my laptop=laptop | Vb laten=CAUSATIVE@have-done-with(laten) repareren=repair | P in=in>at een=INDEFINITE winkel=store bij=at>near de=DEFINITE markt=market .
      also:
        - (S V O / O V S) (P Vb)
        - (P V S / S V P) O Vb
      not: laten repareren > gelaten repareren @have-done-with(heb_laten) / laten gerepareerd @verb-form-after(laten,INFINITIVE) / laten te repareren @word-not-needed(te)
    having-things-done.2:
      say: S we=we | V laten=CAUSATIVE@have-done-with(laten) | T volgende=next week=week | O het=DEFINITE keukenplafond=kitchen+ceiling | Vb schilderen=paint .
      also:
        - (S V O T / T V S O / O V S T) Vb
        - S V O Vb T
      not: schilderen > geschilderd / schildert @verb-form-after(laten,INFINITIVE) / te schilderen @word-not-needed(te)
    having-things-done.3:
      say: P waar=where | V kan=can | S ik=i | O mijn=my diploma=diploma | M in=into het=DEFINITE Engels=english | Vb laten=CAUSATIVE@have-done-with(laten) vertalen=translate ?
      also: P V S O Vb M
      not: laten vertalen > laten vertaald @verb-form-after(laten,INFINITIVE) / maken vertalen @have-done-with(laten) / laat vertalen @one-verb-changes
    having-things-done.4:
      say: S u=you:u+POLITE | V zou=CONDITIONAL>should | O uw=your:uw+POLITE schoorsteen=chimney | T voor=before:voor de=DEFINITE winter=winter | Vb moeten=must>should laten=CAUSATIVE@have-done-with(laten) vegen=sweep>clean-verb .
      also:
        - (S V T O / T V S O / O V S T) Vb
        - S V O Vb T
    having-things-done.5:
      say: S mevrouw_Novak=ms-novak | V liet=CAUSATIVE+PAST@have-done-with(laten) | O nieuwe=new brochures=brochure | Vb drukken=print:drukken | M voor=for de=DEFINITE conferentie=conference .
      also:
        - S V (O M) Vb
        - M V S O Vb
    making-and-letting.1:
      say: S de=DEFINITE klant=client | V liet=CAUSATIVE+PAST@causative-with(laten) | O ons=we | Ob het=DEFINITE ontwerp=design | T drie=three keer=time-occasion | Vb veranderen=change .
      also: (S V O T Ob / T V S O Ob) Vb
      not: liet ons > maakte ons @causative-with(laten) / liet wij @form-of-word(wij,ons) / lieten ons @verb-agrees
    making-and-letting.2:
      say: S ik=i | V mag=may-allowed>let@permission-with(mogen_van) | M van=from mijn=my verhuurster=landlady | O mijn=my fiets=bicycle | P in=in de=DEFINITE kelder=cellar | Vb stallen=keep-store:stallen .
      also:
        - (M V S O / S V O M / S V M O) (P Vb)
        - S V O P Vb M
        - O V S M P Vb
    making-and-letting.3:
      say: S deze=this melodie=melody | V doet=do>CAUSATIVE@causative-with(doen) | O me=i | T altijd=always | Ob aan=on:aan>about mijn=my vrouw=wife | Vb denken=think .
      also:
        - S V O T Vb Ob
        - T V S O (Ob Vb)
      not: doet me > maakt me @causative-with(doen) / doet ik @form-of-word(ik,me) / me doet @verb-second
    making-and-letting.4:
      say: V laat=let+IMPERATIVE@permission-with(laten) | O je=your hond=dog | X [ alsjeblieft=please ] | Xb niet=not | Ob op=on het=DEFINITE vloerkleed=rug | Vb kauwen=chew .
      also:
        - (V (O X) / X , V O) Xb (Ob Vb)
        - V O Xb (Ob Vb) , X
      not: kauwen > te kauwen @word-not-needed(te) / kauwt / gekauwd @verb-form-after(laat,INFINITIVE)
    making-and-letting.5:
      say: S Sara=sara en=and Omar=omar | V lieten=let+PAST@permission-with(laten) | O hun=their dochter=daughter | T gisteren=yesterday | Ob de=DEFINITE taart=cake | Vb versieren=decorate .
      also:
        - (S V T O / T V S O) Ob Vb
        - S V O Ob (T Vb)
        - Omar en Sara lieten hun dochter gisteren de taart versieren.
        - Omar en Sara lieten gisteren hun dochter de taart versieren.
        - gisteren lieten Omar en Sara hun dochter de taart versieren.
    story.1:
      say: S Omar=omar | V laat=CAUSATIVE | O zijn=his enige=only-adj pak=suit | Vb stomen=clean-verb:stomen | M voor=for het=DEFINITE schoolconcert=school+concert .
    story.2:
      say: L2 voordat=before | S2 hij=he | V2 vertrekt=leave , | V laat=let | S hij=he | O zijn=his dochter=daughter | P op=on zijn=his schoot=lap | Ob kersen=cherry | Vb eten=eat .
    story.3:
      say: X er=PLACEHOLDER | V verschijnt=appear | S een=INDEFINITE rode=red vlek=stain | P op=on zijn=his jasje=jacket , | L2 en=and | S2 Sara=sara | V2 laat=CAUSATIVE | O2 hem=he | V2b stilstaan=stand+still-motionless .
      clauses: 2=main
    story.4:
      say: S ze=she | V speldt=pin-verb:spelden | M rustig=calmly | O een=INDEFINITE tulp=tulip | P over=over:over de=DEFINITE vlek=stain .
    story.5:
      say: P bij=at het=DEFINITE concert=concert | V zeggen=say | S zijn=his collega's=colleague | L2 dat=that-clause | S2 hij=he | X2@split-verb(eruitzien) er=look-seem+PART | T2 nog=yet nooit=never | C2 zo=so-degree elegant=elegant | V2 uit=look-seem+PART heeft=AUXILIARY gezien=look-seem+PARTICIPLE .
      clauses: 2=O
  questions:
    - Waardoor komt de vlek? | Door kersen. | Door tomatensoep. | Door rode verf.
    - Hoe lost Sara het probleem op? | Ze verbergt de vlek. | Ze wast het jasje. | Ze leent een pak.

cause-and-effect:
  title: Oorzaak en gevolg
  patterns:
    degree-and-result:
      name: Zeggen hoe sterk het effect is
      shape:
        - S V zo C dat S … V
        - S V zo'n … dat S … V
      notes: degree-result-with(zo) fixed-pair(zo,dat) verb-last-after(dat)
      forms:
        - zout → zo zout dat
        - een lange dag → zo'n lange dag dat
    growing-together:
      name: Twee dingen die samen veranderen
      shape: hoe meer S V , hoe C+er S V
      notes: the-more-with(hoe,hoe) comparison-first
      forms: groot, hoog → hoe groter, hoe hoger
  sentences:
    degree-and-result.1:
      say: S de=DEFINITE soep=soup | V was=be+PAST | C zo=so-degree@degree-result-with(zo) zout=salty | L2 dat=that-clause | S2 niemand=nobody | O2 ervan=of+it | V2 kon=can+PAST | V2b eten=eat .
      also:
        - S V C L2 S2 O2 V2b V2
        - C V S L2 S2 O2 (V2 V2b)
      not: zo zout dat > te zout dat / zo zout als @fixed-pair(zo,dat) / zo'n zout dat @word-for-this-sense(zo,zo'n)
    degree-and-result.2:
      say: S de=DEFINITE mist=fog | V was=be+PAST | C zo=so-degree@degree-result-with(zo) dicht=dense | L2 dat=that-clause | S2 we=we | O2 de=DEFINITE brug=bridge | X2 niet=not | V2 konden=can+PAST | V2b zien=see .
      also: (S V C / C V S) L2 S2 O2 X2 (V2 V2b)
      not: we de brug niet konden > we konden de brug niet / konden we de brug niet @verb-last-after(dat) / we de brug niet kon @verb-agrees
    degree-and-result.3:
      say: S ze=she | V sprak=speak+PAST | M zo=so-degree@degree-result-with(zo) zelfverzekerd=confidently | L2 dat=that-clause | S2 de=DEFINITE investeerders=investor | O2 elk=every woord=word | V2 geloofden=believe+PAST .
      also: M V S L2 S2 O2 V2
    degree-and-result.4:
      say: S het=it | V was=be+PAST | C zo'n=such@degree-result-with(zo'n) vermoeiende=exhausting dag=day | L2 dat=that-clause | S2 ik=i | T2 tijdens=during>at het=DEFINITE avondeten=dinner | V2 in_slaap=fall-asleep+PART viel=fall-asleep+PAST .
      also: S V C L2 S2 V2 T2
      not: zo'n > zo @word-for-this-sense(zo'n,zo) / zulke @word-for-this-sense(zo'n,zulke) / zoals @degree-result-with(zo'n)
    degree-and-result.5:
      say: X er=PLACEHOLDER | V waren=exist+PAST | S zo=so-degree@degree-result-with(zo) veel=many kandidaten=candidate | L2 dat=that-clause | S2 de=DEFINITE sollicitatiegesprekken=job-interview | T2 de=DEFINITE hele=whole>all week=week | V2 duurden=last-verb+PAST .
    growing-together.1:
      say: M2@comparison-first hoe=how>LINKER@the-more-with(hoe,hoe) meer=more | S2 ik=i | V2 oefen=practice-verb , | M@comparison-first hoe=how>LINKER zelfverzekerder=confidently+COMPARATIVE | S ik=i | V@parallel-halves spreek=speak .
      not: hoe meer ik oefen > de meer ik oefen @the-more-with(hoe,hoe) / hoe veel ik oefen @form-needed(COMPARATIVE) / hoe meer oefen ik @verb-last-in-subclause
    growing-together.2:
      say: C2@comparison-first hoe=how>LINKER@the-more-with(hoe,hoe) groter=big+COMPARATIVE | S2 de=DEFINITE lening=loan | V2 [ is=be ] , | C@comparison-first hoe=how>LINKER hoger=high+COMPARATIVE | S de=DEFINITE maandelijkse=monthly betalingen=payment | V@parallel-halves [ zijn=be ] .
      not: hoe hoger > hoe hoog @form-needed(COMPARATIVE) / de hoger / zo hoger @the-more-with(hoe,hoe)
    growing-together.3:
      say: M2@comparison-first hoe=how>LINKER@the-more-with(hoe,hoe) meer=more | S2 u=you:u+POLITE | P2 in=in uw=your:uw+POLITE ogen=eye | V2 wrijft=rub , | M@comparison-first hoe=how>LINKER meer=more | S ze=they | V@parallel-halves [ gaan=go>FUTURE ] jeuken=itch .
      also: M2 S2 V2 P2 , M S V
    growing-together.4:
      say: O2@comparison-first hoe=how>LINKER@the-more-with(hoe,hoe) minder=less plastic=plastic | S2 we=we | V2 gebruiken=use , | M@comparison-first hoe=how>LINKER minder=less | S we=we | O het=DEFINITE milieu=environment | V@parallel-halves schaden=harm-verb .
      not: minder plastic we gebruiken > minder plastic gebruiken we @verb-last-in-subclause / weinig plastic we gebruiken @form-needed(COMPARATIVE) / we minder plastic gebruiken @comparison-first
    growing-together.5:
      say: T2@comparison-first hoe=how>LINKER@the-more-with(hoe,hoe) langer=long-time+COMPARATIVE | S2 de=DEFINITE droogte=drought | V2 duurde=last-verb+PAST , | C@comparison-first hoe=how>LINKER duurder=expensive+COMPARATIVE | S [ de=DEFINITE ] tarwe=wheat | V@parallel-halves werd=become+PAST .
    story.1:
      say: S de=DEFINITE kat=cat van=of meneer_Silva=mr-silva | V klimt=climb | M zo=so-degree hoog=high-adv | P in=in>up een=INDEFINITE den=pine-tree | L2 dat=that-clause | S2 niemand=nobody | P2 erbij=at+it>reach | V2 kan=can .
    story.2:
      say: M2@comparison-first hoe=how>LINKER harder=loudly:hard+COMPARATIVE | S2 de=DEFINITE buren=neighbor | V2 roepen=shout:roepen , | M@comparison-first hoe=how>LINKER verder=far+COMPARATIVE | S hij=he>it | P over=over:over>along de=DEFINITE tak=branch | V@parallel-halves kruipt=crawl .
    story.3:
      say: S Leo=leo | V klimt=climb | P in=in de=DEFINITE boom=tree , | L2 maar=but | V2 wordt=become | C2 zo=so-degree bang=scared | L3 dat=that-clause | S3 hij=he | X3 zich=REFLEXIVE | X3b niet=not meer=more | V3 kan=can bewegen=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S de=DEFINITE kat=cat | V gaapt=yawn , | V2 stapt=step-verb | P2 over=over:over hem=he heen=DIRECTIONAL | L3 en=and | V3 gaat=go>descend | P3 naar_beneden=down:naar_beneden>descend | L4 om=so-that:om>for | V4 te=INFINITIVE eten=eat>dinner .
      clauses: 2=main 3=main 4=under-3
    story.5:
      say: S meneer_Silva=mr-silva | V brengt=bring | O een=INDEFINITE ladder=ladder | L2 en=and | V2 belooft=promise | O3 het=it | R3 aan=to:aan geen=none>not enkele=any:enkel journalist=journalist | V3 te=INFINITIVE vertellen=tell .
      clauses: 2=main 3=O2
  questions:
    - Waarom beweegt Leo niet meer? | Hij is bang. | Hij is gewond. | Zijn jas zit vast.
    - Wie heeft de ladder uiteindelijk nodig? | Leo. | De kat. | Een buurkind.

in-what-order:
  title: In welke volgorde
  patterns:
    earlier-past:
      name: Wat er eerder was gebeurd
      shape:
        - toen S … V , had S al … Vb
        - S V dat S … had Vb
      notes: earlier-past-with(had) earlier-past-with(was)
      forms:
        - heeft gerepareerd → had gerepareerd
        - is verdwenen → was verdwenen
    time-limits:
      name: Zeggen wanneer iets begint of eindigt
      shape:
        - S V … zodra S … V
        - S V … tot S … V
      notes: as-soon-as-with(zodra) until-with(tot) verb-last-in-subclause
  sentences:
    earlier-past.1:
      say: L2 toen=when-link:toen | S2 ik=i | P2 bij=at de=DEFINITE ambassade=embassy | V2 aankwam=arrive+PAST>reach , | V was=AUXILIARY+PAST@earlier-past-with(was) | S die=that>it | T al=already | Vb gesloten=close+PARTICIPLE .
      also:
        - L2 S2 V2 P2 , V S T Vb
        - de ambassade was al gesloten toen ik aankwam.
        - toen ik aankwam, was de ambassade al gesloten.
      not: was die > is die @earlier-past-with(was) / die was @verb-first-after-clause / waren die @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V besefte=realize+PAST | L2 dat=that-clause | S2 ze=she | O2 de=DEFINITE vraag=question van=of de=DEFINITE klant=client | M2 verkeerd=misunderstand+PART | V2 had=AUXILIARY+PAST@earlier-past-with(had) | V2b begrepen=misunderstand+PARTICIPLE .
      clauses: 2=O
      also: S V L2 S2 O2 M2 V2b V2
      not: had begrepen > was begrepen @auxiliary-choice(begrijpen,hebben) / had begrijpen @verb-form-after(had,PARTICIPLE) / hadden begrepen @verb-agrees
    earlier-past.3:
      say: L2 toen=when-link:toen | S2 de=DEFINITE loodgieter=plumber | V2 kwam=come+PAST>arrive , | V hadden=AUXILIARY+PAST@earlier-past-with(hadden) | S we=we | O het=DEFINITE lek=leak-noun | T al=already | Vb gerepareerd=fix+PARTICIPLE .
      also:
        - L2 S2 V2 , V S T O Vb
        - S V (O T) Vb L2 S2 V2
        - O V S T Vb L2 S2 V2
        - S V , L2 S2 V2 , O T Vb
      not: hadden we > hebben we @earlier-past-with(hadden) / we hadden @verb-first-after-clause / waren we @auxiliary-choice(repareren,hebben)
    earlier-past.4:
      say: V had=AUXILIARY+PAST@earlier-past-with(had) | S je=you | T [ al=already ] eens=ever:eens | O een=INDEFINITE microscoop=microscope | Vb gebruikt=use+PARTICIPLE | L2 voordat=before | S2 je=you | O2 biologie=biology | V2 ging=go+PAST>start studeren=study ?
      also:
        - L2 S2 O2 V2 , V S T O Vb
        - V S , L2 S2 O2 V2 , T O Vb
    earlier-past.5:
      say: S de=DEFINITE passagiers=passenger | V waren=be+PAST | C woedend=furious | L2 omdat=because | S2 hun=their spullen=belongings | V2 waren=AUXILIARY+PAST@earlier-past-with(waren) | V2b verdwenen=vanish+PARTICIPLE .
      also:
        - S V C L2 S2 V2b V2
        - L2 S2 (V2 V2b) , V S C
    time-limits.1:
      say: S ik=i | V bel=call | O je=you | L2 zodra=as-soon-as@as-soon-as-with(zodra) | S2 het=DEFINITE seminar=seminar | V2 is=AUXILIARY | V2b afgelopen=end-verb:aflopen+PARTICIPLE .
      also:
        - S V O L2 S2 V2b V2
        - L2 S2 (V2 V2b) , V S O
        - ik bel je meteen zodra het seminar is afgelopen.
        - ik bel je meteen zodra het seminar afgelopen is.
        - zodra het seminar is afgelopen, bel ik je meteen.
        - zodra het seminar afgelopen is, bel ik je meteen.
      not: zodra het seminar is > zodra is het seminar @verb-last-after(zodra) / meteen het seminar is / gauw het seminar is @as-soon-as-with(zodra)
    time-limits.2:
      say: V roer=stir+IMPERATIVE | O het=DEFINITE mengsel=mixture | M zachtjes=gently | L2 tot=until@until-with(tot) | S2 het=it | C2 glad=smooth | V2 is=be>become .
      also:
        - V M O L2 S2 C2 V2
        - roer zachtjes tot het mengsel glad is.
      not: tot het glad is > tot het is glad @verb-last-after(tot) / naar het glad is / tijdens het glad is @until-with(tot)
    time-limits.3:
      say: L2 zodra=as-soon-as@as-soon-as-with(zodra) | S2 de=DEFINITE dirigent=conductor | V2 verscheen=appear+PAST , | V begon=begin+PAST | S het=DEFINITE publiek=audience | Vb te=INFINITIVE klappen=clap .
      also:
        - S V Vb L2 S2 V2
        - S V , L2 S2 V2 , Vb
      not: begon het publiek te > het publiek begon te @verb-first-after-clause / begon het publiek @word-needed(te) / begonnen het publiek te @verb-agrees
    time-limits.4:
      say: S we=we | V kunnen=can | X niet=not | O met=with het=DEFINITE project=project | Vb beginnen=start | L2 totdat=until:totdat@until-with(totdat) | S2 we=we | O2 de=DEFINITE betaling=payment | V2 [ hebben=AUXILIARY ] | V2b ontvangen=receive+PARTICIPLE .
      also:
        - S V X (O Vb) L2 S2 O2 (V2 V2b)
        - L2 S2 O2 (V2 V2b) , V S X (O Vb)
        - we kunnen het project niet beginnen totdat we de betaling hebben ontvangen.
        - (S V O / O V S) X Vb L2 S2 O2 (V2 V2b)
        - we kunnen het project niet beginnen totdat we de betaling ontvangen hebben.
        - totdat we de betaling hebben ontvangen, kunnen we het project niet beginnen.
        - totdat we de betaling ontvangen hebben, kunnen we het project niet beginnen.
    time-limits.5:
      say: S de=DEFINITE voetgangers=pedestrian | V wachtten=wait+PAST | M geduldig=patiently | L2 tot=until@until-with(tot) | S2 het=DEFINITE stoplicht=traffic-light | C2 groen=green | V2 werd=become+PAST .
      also:
        - M V S L2 S2 C2 V2
        - L2 S2 C2 V2 , V S M
    story.1:
      say: S Nina=nina | V werkte=work+PAST | O aan=on:aan haar=her scriptie=thesis , | L2 tot=until | S2 haar=her laptop=laptop | T2 tegen=against>at de=DEFINITE ochtend=morning>dawn | M2 plotseling=suddenly | V2 kapotging=break-down+PAST .
    story.2:
      say: S ze=she | V had=AUXILIARY+PAST | T nooit=never | O een=INDEFINITE back-up=backup | Vb gemaakt=make+PARTICIPLE , | L2 dus=so | S2 ze=she | V2 belde=call+PAST | O2 Tom=tom | M2 in=in tranen=tear .
      clauses: 2=main
    story.3:
      say: L2 zodra=as-soon-as | S2 hij=he | O2 het=DEFINITE nieuws=news | V2 hoorde=hear+PAST , | V bracht=bring+PAST | S hij=he | R haar=she | O een=INDEFINITE geprint=print exemplaar=copy .
    story.4:
      say: S ze=she | V was=AUXILIARY+PAST | Vb vergeten=forget+PARTICIPLE | L2 dat=that-clause | S2 ze=she | R2 hem=he | T2 zondag=sunday | O2 een=INDEFINITE concept=draft | V2 had=AUXILIARY+PAST gestuurd=send+PARTICIPLE .
      clauses: 2=O
    story.5:
      say: S ik=i | V begreep=understand+PAST | O er=there:er>it niets=nothing van=of , | L2 maar=but | S2 ik=i | V2 heb=AUXILIARY | O2 het=it | M2 trots=proudly | R2 aan=to:aan elke=every klant=customer | V2b laten_zien=show !
      clauses: 2=main
  questions:
    - Wat was Nina vergeten? | Dat Tom een concept had. | Haar wachtwoord. | De datum van haar examen.
    - Wat heeft Tom met de scriptie gedaan? | Hij heeft die aan klanten laten zien. | Hij heeft de fouten verbeterd. | Hij heeft er recepten op geschreven.

making-a-case:
  title: Argumenteren
  patterns:
    adding-a-point:
      name: Een sterker punt toevoegen
      shape: S V niet alleen … , maar ook …
      notes: not-only-with(niet_alleen,maar_ook) parallel-halves
    one-or-none:
      name: Een van de twee of geen van beide
      shape:
        - S V ofwel … ofwel …
        - S V noch … noch …
      notes: either-or-with(ofwel) neither-nor-with(noch) single-negative(noch)
  sentences:
    adding-a-point.1:
      say: S dit=this appartement=apartment | V is=be | C niet=not alleen=only@not-only-with(niet_alleen,maar_ook) gezellig=cozy , | Cb maar=but ook=also betaalbaar=affordable .
      also:
        - dit appartement is niet alleen betaalbaar, maar ook gezellig.
        - niet alleen is dit appartement gezellig, maar ook betaalbaar.
      not: maar ook > en ook / of ook @fixed-pair(niet_alleen,maar_ook) / ook maar @word-before-word(maar,ook)
    adding-a-point.2:
      say: S zonne-energie=solar+energy | V is=be | C niet=not alleen=only@not-only-with(niet_alleen,maar_ook) schoner=clean+COMPARATIVE , | Cb maar=but ook=also goedkoper=cheap+COMPARATIVE | M dan=than steenkool=coal .
      also:
        - S V C M , Cb
        - zonne-energie is niet alleen goedkoper, maar ook schoner dan steenkool.
        - zonne-energie is niet alleen goedkoper dan steenkool, maar ook schoner.
        - niet alleen is zonne-energie schoner, maar ook goedkoper dan steenkool.
      not: niet alleen > geen alleen @word-for-this-sense(niet,geen) / alleen niet @word-before-word(niet,alleen) / niet enig @fixed-pair(niet_alleen,maar_ook)
    adding-a-point.3:
      say: S u=you:u+POLITE | V hebt=AUXILIARY | X niet=not alleen=only@not-only-with(niet_alleen,maar_ook) | O het=DEFINITE probleem=problem | Vb vastgesteld=identify:vaststellen+PARTICIPLE , | L2 maar=but ook=also | O2 een=INDEFINITE oplossing=solution | V2@verb-after-object gevonden=find+PARTICIPLE .
      clauses: 2=main
      also: (S V O X / X V S O) Vb , L2 O2 V2
    adding-a-point.4:
      say: S vaccins=vaccine | V beschermen=protect | O niet=not alleen=only@not-only-with(niet_alleen,maar_ook) onze=our kinderen=child , | Ob maar=but [ ook=also ] de=DEFINITE hele=whole gemeenschap=community .
      also: niet alleen beschermen vaccins onze kinderen, maar ook de hele gemeenschap.
    adding-a-point.5:
      say: S ze=she | V is=be | C niet=not alleen=only@not-only-with(niet_alleen,maar_ook) mijn=my collega=colleague , | Cb maar=but ook=also mijn=my beste=good+SUPERLATIVE>close-adj vriendin=friend:de_vriendin .
      also: niet alleen is ze mijn collega, maar ook mijn beste vriendin.
      not: maar ook > zonder ook / en ook @fixed-pair(niet_alleen,maar_ook) / maar te @word-for-this-sense(ook,te)
    one-or-none.1:
      say: S we=we | V kunnen=can | O de=DEFINITE conferentie=conference | Vb@second-verb-follows [ ofwel=either@either-or-with(ofwel) ] uitstellen=postpone | Vc of=or online=online houden=hold-event .
      also:
        - O V S Vb Vc
        - we kunnen de conferentie ofwel online houden of uitstellen.
        - we kunnen ofwel de conferentie uitstellen of online houden.
    one-or-none.2:
      say: S ik=i | V heb=have | O noch=neither@neither-nor-with(noch) de=DEFINITE tijd=time | Ob noch=nor de=DEFINITE energie=energy | M voor=for [ een=INDEFINITE ] ruzie=argument-quarrel .
      also:
        - M V S O Ob
        - S V M O Ob
        - ik heb noch de energie noch de tijd voor een ruzie.
        - ik heb noch tijd noch energie voor een ruzie.
        - ik heb noch energie noch tijd voor een ruzie.
        - ik heb de tijd noch de energie voor een ruzie.
        - ik heb de energie noch de tijd voor een ruzie.
        - ik heb tijd noch energie voor een ruzie.
        - ik heb energie noch tijd voor een ruzie.
        - ik heb voor een ruzie de tijd noch de energie.
        - ik heb voor een ruzie noch tijd noch energie.
        - voor een ruzie heb ik noch de energie noch de tijd.
        - voor een ruzie heb ik noch tijd noch energie.
        - voor een ruzie heb ik de tijd noch de energie.
        - voor een ruzie heb ik tijd noch energie.
      not: noch de energie > nog de energie @word-for-this-sense(noch,nog) / of de energie @fixed-pair(noch,noch) / noch niet de energie @single-negative(noch)
    one-or-none.3:
      say: S u=you:u+POLITE | V kunt=can | O uw=your:uw+POLITE aanvraag=application | M [ ofwel=either@either-or-with(ofwel) ] online=online | Mb of=or persoonlijk=in-person | Vb indienen=submit .
      also:
        - S V O (Vb M Mb / M Vb Mb)
        - O V S M Mb Vb
        - S V M Mb O Vb
        - u kunt uw aanvraag ofwel persoonlijk of online indienen.
    one-or-none.4:
      say: S noch=neither@neither-nor-with(noch) de=DEFINITE verkoper=seller noch=nor de=DEFINITE fabrikant=manufacturer | V heeft=AUXILIARY | O op=on mijn=my klacht=complaint | Vb gereageerd=respond+PARTICIPLE>answer .
      also:
        - S V Vb O
        - O V S Vb
        - noch de fabrikant noch de verkoper heeft op mijn klacht gereageerd.
        - noch de fabrikant noch de verkoper heeft gereageerd op mijn klacht.
        - op mijn klacht heeft noch de fabrikant noch de verkoper gereageerd.
        - de verkoper noch de fabrikant heeft op mijn klacht gereageerd.
        - de verkoper noch de fabrikant heeft gereageerd op mijn klacht.
        - op mijn klacht heeft de verkoper noch de fabrikant gereageerd.
        - de fabrikant noch de verkoper heeft op mijn klacht gereageerd.
        - de fabrikant noch de verkoper heeft gereageerd op mijn klacht.
        - verkoper noch fabrikant heeft op mijn klacht gereageerd.
      not: noch de fabrikant > nog de fabrikant @word-for-this-sense(noch,nog) / of de fabrikant / geen de fabrikant @fixed-pair(noch,noch)
    one-or-none.5:
      say: L@linker-takes-first-place(ofwel) ofwel=either@either-or-with(ofwel) | V is=be | S deze=this thermometer=thermometer | C defect=faulty , | L2@linker-takes-first-place(ofwel) ofwel=or:ofwel | V2 heb=have | S2 je=you | O2 hoge=high koorts=fever .
      clauses: 2=main
      also:
        - L2 V2 S2 O2 , L V S C
        - ofwel deze thermometer is defect, ofwel je hebt hoge koorts.
        - ofwel is deze thermometer defect, ofwel je hebt hoge koorts.
        - ofwel deze thermometer is defect, ofwel heb je hoge koorts.
      not: ofwel heb je > noch heb je / maar heb je @fixed-pair(ofwel,ofwel) / ofwel hebt je @form-of-word(je_hebt,heb_je)
    story.1:
      say: S Toms=tom+POSSESSIVE nieuwe=new toetje=dessert | V bevat=contain | O niet=not alleen=only perziken=peach , | Ob maar=but ook=also olijven=olive .
    story.2:
      say: S noch=neither Mia=mia noch=nor Leo=leo | V kan=can | O er=there:er>it meer=more dan=than één=one lepel=spoonful van=of | Vb eten=eat .
    story.3:
      say: X eerlijk_gezegd=frankly | V moet=must | S je=you | Xb@either-or-with(ofwel) ofwel=either | O het=DEFINITE recept=recipe | Vb veranderen=change , | L2 ofwel=or:ofwel | O2 moedigere=brave:moedig+COMPARATIVE vrienden=friend | V2@verb-after-object zoeken=look-for>find .
      clauses: 2=main
    story.4:
      say: M enigszins=slightly beledigd=offended | V voegt=add | S Tom=tom | O wat=some azijn=vinegar | Vb toe=add+PART | L2 en=and | V2 serveert=serve | S2 hij=he | O2 het=DEFINITE toetje=dessert | C2 als=as salade=salad .
      clauses: 2=main
    story.5:
      say: S zijn=his vrienden=friend | V eten=eat:opeten | O alles=everything | Vb op=eat:opeten+PART | L2 en=and | V2 noemen=call-name | O2 hem=he | C2 een=INDEFINITE genie=genius .
      clauses: 2=main
  questions:
    - Wat voegt Tom aan het gerecht toe? | Azijn. | Honing. | Room.
    - Wat vinden Mia en Leo van de salade? | Ze vinden die heerlijk. | Ze vinden die te zuur. | Ze vinden die te zoet.

adding-detail:
  title: Details toevoegen
  patterns:
    owner-or-place:
      name: Beschrijven via een bezitter of een plaats
      shape:
        - … van wie de S … V
        - … waarvan de S … V
        - … waar S … V
      notes: whose-with(van_wie) where-clause-with(waar) verb-last-in-subclause
      forms:
        - de collega → de collega van wie de dochter …
        - de auteur → de auteur wiens roman …
        - het huis → het huis waarvan het dak …
    extra-information:
      name: Terloops informatie toevoegen
      shape:
        - S , die … V , V …
        - S V P , waar S … V
      notes: extra-information relative-after-noun verb-last-in-subclause
  sentences:
    owner-or-place.1:
      say: S ik=i | V heb=have | O een=INDEFINITE collega=colleague | X2 van_wie=whose-link@whose-with(van_wie) | S2@subject-before-verb de=DEFINITE dochter=daughter | O2 cello=cello | V2 speelt=play-music .
      clauses: 2=in-O
      not: van_wie > wie / dat / die @whose-with(van_wie)
    owner-or-place.2:
      say: S dit=this | V is=be | C het=DEFINITE huisje=cottage | P2 waar=where-link@where-clause-with(waar) | S2 we=we | O2 onze=our eerste=first zomer=summer | M2 samen=together | V2 doorbrachten=spend-time+PAST .
      clauses: 2=in-C
      also: S V C P2 S2 M2 O2 V2
      not: waar > dat / daar / wat @where-clause-with(waar)
    owner-or-place.3:
      say: S passagiers=passenger | X2 van_wie=whose-link@whose-with(van_wie) | S2@subject-before-verb de=DEFINITE vlucht=flight | V2 is=PASSIVE+PERFECT | V2b geannuleerd=cancel+PARTICIPLE , | V ontvangen=receive | O [ een=INDEFINITE ] schadevergoeding=compensation .
      clauses: 2=in-S
      also: S X2 S2 V2b V2 , V O
    owner-or-place.4:
      say: V weet=know | S u=you:u+POLITE | O een=INDEFINITE plek=place | P2 waar=where-link@where-clause-with(waar) | S2 ik=i | O2 een=INDEFINITE scooter=scooter | V2 kan=can | V2b huren=rent-verb ?
      clauses: 2=in-O
      also:
        - V S O P2 S2 O2 V2b V2
        - V S P2 S2 O2 (V2 V2b) ~O
      not: ik een scooter kan > kan ik een scooter / ik kan een scooter @verb-last-in-subclause / ik een scooter kunt @verb-agrees
    owner-or-place.5:
      say: S Leo=leo | V interviewde=interview-verb+PAST | O een=INDEFINITE auteur=author | S2 wiens=whose-link:wiens+MASCULINE@whose-with(wiens) eerste=first roman=novel | C2 een=INDEFINITE bestseller=bestseller | V2 werd=become+PAST .
      clauses: 2=in-O
    extra-information.1:
      say: S mijn=my buurman=neighbor:de_buurman , | S2 die=RELATIVE@extra-information | C2 gepensioneerd=retired ingenieur=engineer | V2 is=be , | V heeft=AUXILIARY | O mijn=my telescoop=telescope | Vb gerepareerd=repair+PARTICIPLE .
      clauses: 2=in-S
      also: S , C2 , V O Vb ~S2 ~V2
      not: die gepensioneerd ingenieur is > wie gepensioneerd ingenieur is @word-for-this-sense(die,wie) / dat gepensioneerd ingenieur is @word-agrees-with(die,buurman) / die gepensioneerd ingenieur zijn @verb-agrees
    extra-information.2:
      say: S de=DEFINITE oude=old molen=mill , | S2 die=RELATIVE@extra-information | T2 decennialang=decade+for-duration | V2 leegstond=empty+stand+PAST>empty+be , | V is=be | T nu=now | C een=INDEFINITE museum=museum .
      clauses: 2=in-S
      also: T V S , S2 T2 V2 , C
      not: die > dat @word-agrees-with(die,molen) / wat / waar @relative-with(die)
    extra-information.3:
      say: S mevrouw_Novak=ms-novak , | S2 die=RELATIVE@extra-information | T2 zelden=seldom | O2 iemand=someone>anyone | V2 prijst=praise , | V noemde=call-name+PAST | O mijn=my schets=sketch | C een=INDEFINITE meesterwerk=masterpiece .
      clauses: 2=in-S
    extra-information.4:
      say: S deze=this stof=fabric , | O2 die=RELATIVE@extra-information | S2 ik=i | P2 in=in India=india | V2 heb=AUXILIARY | V2b gekocht=buy+PARTICIPLE , | V is=PASSIVE+PERFECT | M met=with>by de=DEFINITE hand=hand | Vb geverfd=dye+PARTICIPLE .
      clauses: 2=in-S
      also: S , O2 S2 (P2 (V2 V2b)) , V (M Vb)
    extra-information.5:
      say: S Leo=leo | V gaat=return:teruggaan | T vaak=often | Vb terug=return:teruggaan+PART | P naar=to Caïro=cairo , | P2 waar=where-link@extra-information | S2 hij=he | T2 ooit=once-formerly | O2 journalistiek=journalism | V2 studeerde=study+PAST .
      clauses: 2=in-P
      also: (S V T / T V S) (Vb P) , P2 S2 T2 O2 V2
      not: waar hij > die hij / dat hij @where-clause-with(waar) / hij waar @relative-word-first
    story.1:
      say: S Mia=mia , | S2 die=RELATIVE | C2 dol=adore | V2 is=be | O2@long-phrase-last op=on oude=old boeken=book , | V vindt=find | P op=on>at de=DEFINITE markt=market | O een=INDEFINITE foto=photo | Pb in=in zo'n=such>one boek=book .
      clauses: 2=in-S
    story.2:
      say: P daarop=on+it | V staat=stand>show | S een=INDEFINITE jonge=young vrouw=woman | Pb op=on de=DEFINITE veranda=porch van=of het=DEFINITE huis=house | P2 waar=where-link | S2 meneer_Silva=mr-silva | V2 woont=live .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V brengt=bring | O de=DEFINITE foto=photo | R naar=to meneer_Silva=mr-silva , | S2 die=RELATIVE | O2 er=there:er>it | M2 in=in stilte=silence | O2b naar=to>at | V2 staart=stare>gaze .
      clauses: 2=in-R
    story.4:
      say: S dit=this | V is=be | C mijn=my vrouw=wife , | X2 van_wie=whose-link | S2@subject-before-verb ik=i | O2 het=DEFINITE lievelingsboek=favorite+book | T2 veertig=forty jaar=year geleden=ago | R2 aan=to:aan iemand=someone | V2 heb=AUXILIARY uitgeleend=lend:uitlenen+PARTICIPLE .
      clauses: 2=in-C
    story.5:
      say: T de=DEFINITE volgende=next ochtend=morning | V vindt=find | S hij=he | O dat=that boek=book | P op=on zijn=his veranda=porch , | M met=with een=INDEFINITE briefje=note van=from Mia=mia .
  questions:
    - Wat was er met het boek gebeurd? | Meneer Silva had het uitgeleend. | Zijn vrouw had het verkocht. | Een dief had het meegenomen.
    - Wat vindt meneer Silva de volgende ochtend? | Het lievelingsboek van zijn vrouw. | Nog een foto. | Een oude brief.

decisions:
  title: Beslissingen
  patterns:
    action-left-out:
      name: Een handeling vervangen of overslaan
      shape:
        - in plaats van … te V , V S …
        - S V … zonder … te V
      notes: instead-with(in_plaats_van) without-doing-with(zonder) infinitive-last
      forms:
        - kopen → in plaats van te kopen
        - lezen → zonder te lezen
    preferring-an-action:
      name: Het een liever doen dan het ander
      shape: S V liever … dan dat S … V
      notes: preference-with(liever) than-with(dan) verb-last-after(dat)
      forms: graag → liever → het liefst
  sentences:
    action-left-out.1:
      say: L2 in_plaats_van=instead-of@instead-with(in_plaats_van) | O2 een=INDEFINITE nieuwe=new laptop=laptop | V2 te=INFINITIVE kopen=buy , | V heb=AUXILIARY | S ik=i | O de=DEFINITE oude=old | Vb gerepareerd=repair+PARTICIPLE .
      also:
        - S V O Vb L2 O2 V2
        - S V , L2 O2 V2 , O Vb
        - ik heb de oude laptop gerepareerd in plaats van een nieuwe te kopen.
        - in plaats van een nieuwe te kopen, heb ik de oude laptop gerepareerd.
      not: te kopen , heb ik > te kopen , ik heb @verb-first-after-clause / kopend , heb ik / te gekocht , heb ik @verb-form-after(te,INFINITIVE)
    action-left-out.2:
      say: S hij=he | V ondertekende=sign+PAST | O het=DEFINITE huurcontract=lease | L2 zonder=without@without-doing-with(zonder) | O2 een=INDEFINITE advocaat=lawyer | V2 te=INFINITIVE raadplegen=consult .
      also:
        - L2 O2 V2 V S O
        - S V L2 O2 V2 O
      not: te raadplegen > raadplegen @word-needed(te) / te geraadpleegd @verb-form-after(te,INFINITIVE) / raadplegend @fixed-pair(zonder,te)
    action-left-out.3:
      say: S we=we | V zouden=CONDITIONAL>should | Vb moeten=must>should samenwerken=cooperate:samenwerken | L2 in_plaats_van=instead-of@instead-with(in_plaats_van) | R2 elkaar=each-other | O2 de_schuld=blame+PART | V2 te=INFINITIVE geven=give>blame .
      also:
        - L2 R2 O2 V2 , V S Vb
        - S V , L2 R2 O2 V2 , Vb
    action-left-out.4:
      say: V kun=can | S je=you | O deze=this film=movie | Vb begrijpen=understand | L2 zonder=without@without-doing-with(zonder) | O2 [ de=DEFINITE ] ondertitels=subtitle | V2 te=INFINITIVE lezen=read ?
      also: V S (O L2-O2-V2) Vb
      not: de ondertitels te lezen > te lezen de ondertitels @infinitive-last / de ondertitels lezen @word-needed(te) / de ondertitels te leest @verb-form-after(te,INFINITIVE)
    action-left-out.5:
      say: L2 in_plaats_van=instead-of@instead-with(in_plaats_van) | O2 hun=their piano=piano | V2 te=INFINITIVE verkopen=sell , | V schonken=donate+PAST | S ze=they | O hem=he>it | R aan=to:aan een=INDEFINITE school=school .
      also:
        - ze schonken hun piano aan een school in plaats van hem te verkopen.
        - in plaats van hem te verkopen, schonken ze hun piano aan een school.
        - ze schonken hun piano, in plaats van hem te verkopen, aan een school.
    preferring-an-action.1:
      say: S ik=i | V loop=walk | M liever=gladly+COMPARATIVE>prefer@preference-with(liever) | L2 dan=than dat=that-clause | S2 ik=i | O2 een=INDEFINITE overvolle=crowded bus=bus | V2 neem=take-transport .
      also: M V S L2 S2 O2 V2
      not: loop liever > liever loop @verb-second / loop graag / loop liefst @preference-with(liever)
    preferring-an-action.2:
      say: V wil=want | S je=you | M liever=gladly+COMPARATIVE>prefer@preference-with(liever) | O [ de=DEFINITE ] uien=onion | Vb snijden=cut>chop | L2 of=or | O2 [ de=DEFINITE ] aardappels=potato | V2@verb-after-object schillen=peel ?
      clauses: 2=main
      also:
        - V S M O2 V2 L2 O Vb
        - V S O Vb L2 M O2 V2
    preferring-an-action.3:
      say: S veel=many werknemers=employee | V werken=work | M liever=gladly+COMPARATIVE>prefer@preference-with(liever) | P thuis=at+home:thuis | L2 dan=than dat=that-clause | S2 ze=they | T2 elke=every dag=day | V2 pendelen=commute .
      also: M V S P L2 S2 T2 V2
      not: liever thuis dan > graag thuis dan @preference-with(liever) / liever thuis naar @than-with(dan) / meer liever thuis dan @word-not-needed(meer)
    preferring-an-action.4:
      say: S we=we | V verliezen=lose | M liever=gladly+COMPARATIVE>prefer@preference-with(liever) | O geld=money | L2 dan=than dat=that-clause | S2 we=we | O2 onze=our klanten=client | V2 misleiden=deceive .
      also: M V S O L2 S2 O2 V2
      not: dan dat we onze klanten misleiden > dan dat we misleiden onze klanten @verb-last-after(dat) / dat we onze klanten misleiden @word-needed(dan) / van dat we onze klanten misleiden @than-with(dan)
    preferring-an-action.5:
      say: S Sara=sara | V lost=solve | O problemen=problem | M liever=gladly+COMPARATIVE>prefer@preference-with(liever) | Vb op=solve+PART | L2 dan=than dat=that-clause | S2 ze=she | O2 erover=about+they | V2 klaagt=complain .
      also: (S V M O / M V S O) Vb L2 S2 O2 V2
    story.1:
      say: S een=INDEFINITE prestigieus=prestigious ziekenhuis=hospital in=in Canada=canada | V biedt=offer | R Sara=sara | O een=INDEFINITE goedbetaalde=well-paid baan=job als=as directeur=director | Vb aan=offer+PART .
    story.2:
      say: L2 in_plaats_van=instead-of | O2 dat=that | V2 te=INFINITIVE vieren=celebrate , | V veegt=sweep | S ze=she | O het=DEFINITE terras=terrace | L3 zonder=without | O3 een=INDEFINITE woord=word | V3 te=INFINITIVE zeggen=say .
    story.3:
      say: X eerlijk_gezegd=frankly | V behandel=treat-medically | S ik=i | M liever=gladly+COMPARATIVE>prefer | O patiënten=patient | L2 dan=than dat=that-clause | S2 ik=i | T2 de=DEFINITE hele=whole>all dag=day | P2 in=in vergaderingen=meeting | V2 zit=sit .
    story.4:
      say: V@suggestion-with(laten_we) laten=let | S@subject-after-verb we=we | X dan=then | P in=in de=DEFINITE stad=town | Vb blijven=stay | P2 waar=where-link | S2 je=you | C2 gelukkig=happy:gelukkig | V2 bent=be .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V is=be | C opgelucht=relieved , | L2 en=and | S2 Omar=omar | V2 bekent=confess | L3 dat=that-clause | S3 hij=he | O3 hun=their paspoorten=passport | X3 toch=anyway al=already | V3 kwijt=lose:kwijt_zijn is=be .
      clauses: 2=main 3=O2
  questions:
    - Waarom wil Sara de baan niet? | Ze behandelt liever patiënten. | Het salaris is laag. | Het is te koud in Canada.
    - Wat bekent Omar? | Hij is de paspoorten kwijt. | Hij heeft de tickets gekocht. | Hij heeft vliegangst.

in-a-meeting:
  title: In vergadering
  patterns:
    said-or-believed:
      name: Wat er gezegd of gedacht wordt
      shape:
        - S schijnt … te Vb
        - S zou … Vb
        - er wordt aangenomen dat S … V
      notes: hearsay-with(schijnen) hearsay-with(zou) hearsay-with(naar_verluidt)
      forms:
        - verwachten → naar verwachting
        - schatten → naar schatting
    recommending-and-insisting:
      name: Aanraden en eisen
      shape:
        - S raadt R aan om … te V
        - S stelt voor dat S … V
        - S staat erop dat S … V
      notes: advice-with(aanraden) that-clause-with(dat) verb-last-after(dat)
  sentences:
    said-or-believed.1:
      say: S de=DEFINITE nieuwe=new directeur=director | V schijnt=seem:schijnen>say@hearsay-with(schijnen) | C erg=very:erg veeleisend=demanding | Vb te=INFINITIVE zijn=be .
      also: S V C ~Vb
      not: erg veeleisend te zijn > erg veeleisend zijn @word-needed(te) / te zijn erg veeleisend @second-verb-last / erg veeleisend te is @verb-form-after(te,INFINITIVE)
    said-or-believed.2:
      say: S onze=our winst=profit | V zal=FUTURE | T volgend=next jaar=year | X naar_verwachting=expect:naar_verwachting@hearsay-with(naar_verwachting) | M aanzienlijk=significantly | Vb stijgen=rise .
      also:
        - (S V X T / T V S X / X V S T / X V T S) M Vb
        - (S V X / X V S) M Vb T
    said-or-believed.3:
      say: X er=PLACEHOLDER | V wordt=PASSIVE | Vb aangenomen=believe:aannemen+PARTICIPLE@hearsay-with(er_wordt_aangenomen) | L2 dat=that-clause | S2 een=INDEFINITE defecte=faulty kabel=cable | O2 de=DEFINITE brand=fire-blaze | V2 heeft=AUXILIARY | V2b veroorzaakt=cause+PARTICIPLE .
      clauses: 2=S
      also:
        - X V Vb L2 S2 O2 V2b V2
        - Vb V L2 S2 O2 (V2 V2b) ~X
      not: er wordt aangenomen > er wordt aannemen @verb-form-after(wordt,PARTICIPLE) / er heeft aangenomen @passive-with(worden) / men wordt aangenomen @placeholder-subject(er)
    said-or-believed.4:
      say: S de=DEFINITE twee=two concerns=corporation | V bereiden=prepare>plan-verb | X naar_verluidt=report-verb:naar_verluidt@hearsay-with(naar_verluidt) | O een=INDEFINITE fusie=merger | Vb voor=prepare+PART .
      also: X V S O Vb
    said-or-believed.5:
      say: S het=DEFINITE project=project | V zal=FUTURE | X naar_schatting=estimate:naar_schatting@hearsay-with(naar_schatting) | T tien=ten>decade jaar=year>decade | Vb duren=take-time .
      also: X V S T Vb
      not: zal naar_schatting > naar_schatting zal @verb-second / zal na schatting / zal op schatting @fixed-expression(naar_schatting)
    recommending-and-insisting.1:
      say: S ik=i | V raad=recommend@advice-with(aanraden) | R [ u=you:u+POLITE ] | Vb aan=recommend+PART | L2 [ om=LINKER ] | O2 een=INDEFINITE back-up=backup | O2b van=of uw=your:uw+POLITE gegevens=data | V2 te=INFINITIVE maken=make .
      clauses: 2=O
      also: S V R Vb L2 (O2 V2 O2b / O2b O2 V2)
      not: te maken > maken @word-needed(te) / te maakt / te gemaakt @verb-form-after(te,INFINITIVE)
    recommending-and-insisting.2:
      say: S mevrouw_Novak=ms-novak | V staat=insist@fixed-expression(erop_staan) | Vb erop=insist+PART | L2 dat=that-clause | S2 elke=every werknemer=employee | C2 stipt=punctual op_tijd=on-time>punctual | V2 is=be .
      clauses: 2=O
      also:
        - mevrouw Novak staat erop dat elke werknemer stipt is.
        - mevrouw Novak staat erop dat elke werknemer op tijd is.
      not: erop dat > op dat / dat / eraan dat @fixed-expression(erop_staan_dat)
    recommending-and-insisting.3:
      say: S ik=i | V stel=suggest@suggestion-with(voorstellen) | Vb voor=suggest+PART | L2 dat=that-clause | S2 we=we | O2 de=DEFINITE reclamecampagne=advertising+campaign | T2 tot=until de=DEFINITE lente=spring | V2 uitstellen=postpone .
      clauses: 2=O
      also: S V Vb L2 S2 O2 V2 T2
    recommending-and-insisting.4:
      say: S de=DEFINITE arbeiders=worker | V eisten=demand+PAST | L2 dat=that-clause@ask-someone-with(dat) | S2 het=DEFINITE bedrijf=company | O2 hun=their lonen=wage | V2 zou=CONDITIONAL | V2b verhogen=raise .
      clauses: 2=O
      also: S V L2 S2 O2 V2b V2
      not: hun lonen zou verhogen > hun lonen verhogen @verb-agrees / zou verhogen hun lonen @verb-last-after(dat) / hun lonen zou te verhogen @word-not-needed(te)
    recommending-and-insisting.5:
      say: V raadt=recommend@advice-with(aanraden) | S u=you:u+POLITE | R [ me=i ] | Vb aan=recommend+PART | L2 [ om=LINKER ] | O2 een=INDEFINITE andere=other leverancier=supplier | V2 te=INFINITIVE zoeken=look-for ?
      clauses: 2=O
    story.1:
      say: S de=DEFINITE nieuwe=new klant=client , | X@aside-after-phrase een=INDEFINITE rijke=wealthy bankier=banker , | V schijnt=seem:schijnen>say | O een_hekel=hate:een_hekel_hebben_aan | Ob aan=to:aan wachten=wait | Vb te=INFINITIVE hebben=have>hate .
    story.2:
      say: S ik=i | V sta=insist | Vb erop=insist+PART | L2 dat=that-clause | S2 u=you:u+POLITE | T2 morgen=tomorrow | T2b precies=precisely:precies om=at:om negen=nine uur=oclock | P2 hier=here | V2 bent=be .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V komt=come>arrive | T twintig=twenty minuten=minute te=too laat=late-adv | L2 en=and | V2 gaat=enter | M2 zenuwachtig=nervously | O2 een=INDEFINITE lege=empty vergaderzaal=conference-room | V2b binnen=enter+PART .
      clauses: 2=main
    story.4:
      say: V zijn=AUXILIARY | S we=we | O de=DEFINITE klant=client | M door=by>because-of mij=i | Vb kwijtgeraakt=lose:kwijtraken+PARTICIPLE ?
    story.5:
      say: S hij=he | V wordt=PASSIVE | T om=at:om tien=ten uur=oclock | Vb verwacht=expect+PARTICIPLE , | L2 maar=but | S2 ik=i | V2 zei=say+PAST | O2 negen=nine uur=oclock | L3 omdat=because | S3 ik=i | O3 u=you:u+POLITE | M3 goed=well | V3 ken=know:kennen .
      clauses: 2=main 3=under-2
  questions:
    - Hoeveel is Mia te laat? | Twintig minuten. | Vijf minuten. | Een uur.
    - Waarom is de klant er niet? | De vergadering begint later. | Hij is al vertrokken. | Hij heeft zijn trein gemist.

two-sides:
  title: Twee kanten
  patterns:
    contrasting-facts:
      name: Twee feiten tegenover elkaar zetten
      shape: S V … , terwijl S … V
      notes: whereas-with(terwijl) verb-last-after(terwijl)
    despite-obstacles:
      name: Wat ondanks een hindernis geldt
      shape:
        - ondanks … V S …
        - S V … , zelfs als S … V
        - S V … , ook al V S …
      notes: despite-with(ondanks) even-if-with(zelfs_als) verb-second
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V is=be | C [ een=INDEFINITE ] optimist=optimist , | L2 terwijl=whereas@whereas-with(terwijl) | S2 zijn=his vrouw=wife | C2 [ een=INDEFINITE ] pessimist=pessimist | V2 is=be .
      also:
        - L2 S2 C2 V2 , V S C
        - terwijl Omar een optimist is, is zijn vrouw een pessimist.
        - zijn vrouw is een pessimist, terwijl Omar een optimist is.
      not: terwijl zijn vrouw een pessimist is > terwijl zijn vrouw is een pessimist / terwijl is zijn vrouw een pessimist @verb-last-after(terwijl) / tijdens zijn vrouw een pessimist is @word-for-this-sense(terwijl,tijdens)
    contrasting-facts.2:
      say: S ik=i | V hou=like | O van=of hedendaagse=contemporary architectuur=architecture , | L2 terwijl=whereas@whereas-with(terwijl) | S2 mijn=my oudere=old+COMPARATIVE broer=older-brother | M2 meer=more>prefer | O2 van=of middeleeuwse=medieval kastelen=castle | V2 houdt=like>prefer .
      also:
        - S V O , L2 S2 M2 V2 O2
        - L2 S2 M2 (O2 V2) , V S O
        - terwijl ik van hedendaagse architectuur hou, houdt mijn oudere broer meer van middeleeuwse kastelen.
        - terwijl ik hou van hedendaagse architectuur, houdt mijn oudere broer meer van middeleeuwse kastelen.
    contrasting-facts.3:
      say: S de=DEFINITE stedelijke=urban bevolking=population | V groeit=grow , | L2 terwijl=whereas@whereas-with(terwijl) | S2 de=DEFINITE plattelandsbevolking=rural+population | V2 krimpt=shrink .
      also:
        - L2 S2 V2 , V S
        - L2 S V , V2 S2
        - S2 V2 , L2 S V
      not: terwijl > tijdens @word-for-this-sense(terwijl,tijdens) / tegen / tegenover @whereas-with(terwijl)
    contrasting-facts.4:
      say: S jij=you | V hebt=have | O een=INDEFINITE vast=fixed salaris=salary , | L2 terwijl=whereas@whereas-with(terwijl) | S2 mijn=my inkomen=income | T2 elke=every maand=month | V2 verandert=change-intransitive .
      also:
        - terwijl jij een vast salaris hebt, verandert mijn inkomen elke maand.
        - S V O , L2 T2 S2 V2
        - mijn inkomen verandert elke maand, terwijl jij een vast salaris hebt.
      not: mijn inkomen elke maand verandert > verandert mijn inkomen elke maand @verb-last-after(terwijl) / mijn inkomen elke maand veranderen / mijn inkomen elke maand verander @verb-agrees
    contrasting-facts.5:
      say: S uilen=owl | V jagen=hunt | T meestal=usually | Tb 's_nachts=at+night , | L2 terwijl=whereas@whereas-with(terwijl) | S2 arenden=eagle | T2 overdag=in+daytime:overdag | V2 jagen=hunt .
      also:
        - L2 S2 T2 V2 , V S T Tb
        - T V S Tb , L2 S2 T2 V2
        - terwijl uilen meestal 's nachts jagen, jagen arenden overdag.
        - arenden jagen overdag, terwijl uilen meestal 's nachts jagen.
    despite-obstacles.1:
      say: M ondanks=despite@despite-with(ondanks) de=DEFINITE hevige=heavy-intense regen=rain | V liep=finish:uitlopen+PAST | S ze=she | O haar=her eerste=first marathon=marathon | Vb uit=finish:uitlopen+PART .
      also:
        - S V (M O) Vb
        - S V O Vb , M
      not: ondanks > hoewel @word-for-this-sense(ondanks,hoewel) / ondanks van @word-not-needed(van) / ondanks dat @word-not-needed(dat)
    despite-obstacles.2:
      say: S ik=i | V blijf=stay>continue | Vb schrijven=write , | L2 zelfs_als=even-if@even-if-with(zelfs_als) | S2 niemand=nobody | O2 mijn=my roman=novel | V2 publiceert=publish .
      also:
        - L2 S2 O2 V2 , V S Vb
        - S V , L2 S2 O2 V2 , Vb
      not: mijn roman publiceert > publiceert mijn roman @verb-last-after(zelfs_als) / mijn roman niet publiceert @single-negative(niemand) / mijn roman publiceren @verb-agrees
    despite-obstacles.3:
      say: M ondanks=despite@despite-with(ondanks) zijn=his bescheiden=modest-small pensioen=pension | V helpt=help | S hij=he | O zijn=his buren=neighbor | T altijd=always | Mb ruimhartig=generously:ruimhartig .
      also:
        - (M V S / S V M) (O T Mb / T Mb O)
        - S V O M T Mb
        - S V (O T Mb / T Mb O) , M
        - (M V S / S V M) T O Mb
        - S V T O Mb , M
      not: helpt hij > hij helpt @verb-second / maar helpt hij @word-not-needed(maar) / helpen hij @verb-agrees
    despite-obstacles.4:
      say: S jullie=you-plural | V moeten=must | X je=REFLEXIVE | O aan=to:aan de=DEFINITE regels=rule | Vb houden=obey:zich_houden_aan , | L2 zelfs_als=even-if@even-if-with(zelfs_als) | S2 ze=they | C2 absurd=absurd | V2 lijken=seem .
      also:
        - S V X Vb O , L2 S2 C2 V2
        - L2 S2 C2 V2 , V S X (O Vb)
        - S V X , L2 S2 C2 V2 , (O Vb)
    despite-obstacles.5:
      say: M ondanks=despite@despite-with(ondanks) meerdere=several tegenslagen=setback | V zijn=be | S we=we | T nog=still [ steeds=still+EMPHASIS ] | C optimistisch=optimistic | Mb over=about de=DEFINITE uitkomst=outcome .
      also:
        - S V M T C Mb
        - S V T C Mb , M
        - (M V S / S V M) Mb T C
        - S V T , M , C Mb
    story.1:
      say: S Nina=nina | V wil=want | O naar=to de=DEFINITE sterren=star | Vb kijken=watch , | L2 terwijl=whereas | S2 Leo=leo | P2 bij=at>next-to de=DEFINITE open_haard=fireplace | V2 wil=want blijven=stay .
    story.2:
      say: S ik=i | V ga=go | P de=DEFINITE heuvel=hill op=up:op , | L2 al=even-if:al | V2@verb-before-subject-after(al) moet=must | S2 ik=i | M2 alleen=alone .
    story.3:
      say: M ondanks=despite de=DEFINITE ijskoude=icy wind=wind | V draagt=carry | S Leo=leo | O haar=her telescoop=telescope , | L2 en=and | S2 hij=he | V2 moppert=grumble | T2 voortdurend=constantly .
      clauses: 2=main
    story.4:
      say: P op=on>at de=DEFINITE top=top | V kijkt=look | S hij=he | M door=through de=DEFINITE telescoop=telescope | L2 en=and | V2 hapt=gasp | S2 hij=he | M2 van=from>in verbazing=amazement | V2b naar_adem=gasp+PART .
      clauses: 2=main
    story.5:
      say: T twee=two uur=hour later=later | V wil=want | S Nina=nina | M dolgraag=desperately | P naar=to huis=home , | L2 terwijl=whereas | S2 Leo=leo | V2 weigert=refuse | V2b te=INFINITIVE vertrekken=leave .
  questions:
    - Wat doet Leo op weg naar boven? | Hij draagt de telescoop. | Hij zingt een lied. | Hij maakt foto's.
    - Wie wil er uiteindelijk naar huis? | Nina. | Leo. | Allebei.
