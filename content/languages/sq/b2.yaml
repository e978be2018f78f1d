imagining:
  title: Përfytyrimet
  patterns:
    unreal-condition:
      name: Të përfytyrosh një situatë tjetër
      shape:
        - po të V O , do të V O
        - sikur S të V , S do të V
      notes: unreal-condition-with(po_të) unreal-result-with(do_të) past-form-for-unreal
      forms:
        - kam → po të kisha
        - je → po të ishe
        - mësoj → do të mësoja
    making-wishes:
      name: Të shprehësh një dëshirë
      shape:
        - ah sikur të V …
        - S do të donte që S të V
      notes: wish-with(sikur) past-form-for-unreal negation-with(mos)
      forms:
        - kam → sikur të kisha
        - nuk gërhet → sikur të mos gërhiste
  sentences:
    unreal-condition.1:
      say: L2 [ po=if:po@unreal-condition-with(po_të) ] | V2 të=SUBJUNCTIVE kisha=have+i+IMPERFECT@past-form-for-unreal | O2 më_shumë=more kohë=time , | V do=CONDITIONAL të=SUBJUNCTIVE mësoja=learn+i | O një=INDEFINITE gjuhë=language tjetër=other .
      also:
        - V O , L2 V2 O2
        - po të kisha më shumë kohë, do të mësoja një tjetër gjuhë.
        - do të mësoja një tjetër gjuhë, po të kisha më shumë kohë.
        - po të kisha kohë më shumë, do të mësoja një gjuhë tjetër.
      not: do të mësoja > do të mësova / mësova / do të mësuar @unreal-result-with(do_të_mësoja)
    unreal-condition.2:
      say: O çfarë=what | V do=CONDITIONAL të=SUBJUNCTIVE bëje=do+you | L2 po=if:po@unreal-condition-with(po_të) | V2 të=SUBJUNCTIVE ishe=be+you+IMPERFECT | C2 milioner=millionaire ?
      also: L2 V2 C2 , O V / V2 C2 , O V ~L2
      not: ishe > jesh / je @past-form-for-unreal / qenë @verb-form-after(po_të,SUBJUNCTIVE)
    unreal-condition.3:
      say: L2 sikur=if:sikur@unreal-condition-with(sikur) | S2 rrogat=salary tona=our | V2 të=SUBJUNCTIVE ishin=be+IMPERFECT | C2 më=COMPARATIVE të=LINKER larta=high , | V do=CONDITIONAL të=SUBJUNCTIVE blinim=buy+we | O një=INDEFINITE apartament=apartment më=COMPARATIVE të=LINKER madh=big .
      also:
        - V O , L2 (S2 V2-C2) / L2 V2 (S2 C2) , V O
        - V O , L2 V2 S2 C2
      not: ishin > janë @past-form-for-unreal / ishte / ishim @verb-agrees
    unreal-condition.4:
      say: S çiklistët=cyclist+PLURAL | V do=CONDITIONAL@unreal-result-with(do_të) të=SUBJUNCTIVE ndiheshin=feel:ndihem | C më=COMPARATIVE të=LINKER sigurt=safe | L2 sikur=if:sikur | S2 ky=this tunel=tunnel | V2 të=SUBJUNCTIVE kishte=have+IMPERFECT | O2 ndriçim=lighting më=COMPARATIVE të=LINKER mirë=good .
      also:
        - L2 (S2 V2) O2 , S V C / S V C L2 V2 (S2 O2)
        - S , L2 S2 V2 O2 , V C
        - L2 V2 O2 S2 , S V C
    unreal-condition.5:
      say: L2 sikur=if:sikur@unreal-condition-with(sikur) | V2 të=SUBJUNCTIVE zhdukeshin=disappear+IMPERFECT | S2 bletët=bee+PLURAL , | S shumë=many specie=species bimësh=plant+ABLATIVE | V nuk=not do=CONDITIONAL të=SUBJUNCTIVE mbijetonin=survive .
      also:
        - L2 (S2 V2) , (S V) / S V L2 (S2 V2)
        - S , L2 (S2 V2) , V
        - V S L2 (S2 V2)
      not: të zhdukeshin > zhduken @past-form-for-unreal / të zhdukej @verb-agrees / të zhdukur @verb-form-after(sikur,SUBJUNCTIVE)
    making-wishes.1:
      say: X@particle-first(sikur) [ ah=EMPHASIS ] sikur=if:sikur>wish@wish-with(sikur) | V të=SUBJUNCTIVE kisha=have+i+IMPERFECT | O më_shumë=more energji=energy | T në=in mëngjes=morning !
      also:
        - X (T V) O
        - T X V O
        - ah sikur të kisha energji më shumë në mëngjes!
        - ah, të kisha më shumë energji në mëngjes!
      not: të kisha > të kam / kam @past-form-for-unreal / të pata @verb-form-after(të,SUBJUNCTIVE)
    making-wishes.2:
      say: X@particle-first(sikur) [ ah=EMPHASIS ] sikur=if:sikur>wish@wish-with(sikur) | S shoqja=friend:shoqe>roommate [ ime=my ] e=of dhomës=room>roommate | V të=SUBJUNCTIVE mos=not:mos gërhiste=snore+IMPERFECT | M kaq=so-degree:kaq fort=loudly:fort !
      also:
        - X V M S
        - X V S M
        - ah, të mos gërhiste kaq fort shoqja ime e dhomës!
      not: të mos gërhiste > të nuk gërhiste @negation-with(mos) / të mos gërhet @past-form-for-unreal / të gërhiste mos @negation-before-verb
    making-wishes.3:
      say: S Sara=sara | V do=CONDITIONAL të=SUBJUNCTIVE donte=want>wish@wish-with(do_të_donte) | L2 që=that-clause:që | S2 orari=schedule [ i_saj=her ] në=in>at spital=hospital | V2 të=SUBJUNCTIVE ishte=be+IMPERFECT | C2 më=more:më fleksibël=flexible .
      clauses: 2=O
      also:
        - S V (L2 V2 C2 S2 / V2 C2 S2) ~L2
        - Sara do të donte që në spital orari i saj të ishte më fleksibël.
        - Sara do të donte që orari i saj të ishte më fleksibël në spital.
      not: ishte > është @verb-form-after(të,SUBJUNCTIVE) / ishin / isha @verb-agrees
    making-wishes.4:
      say: V do=CONDITIONAL të=SUBJUNCTIVE donim=want+we>wish@wish-with(do_të_donim) | L2 [ që=that-clause:që ] | V2 ta=SUBJUNCTIVE+OBJECT shihje=see+you+IMPERFECT | O2 këtë=this ylber=rainbow | M2 [ bashkë=together ] me=with ne=we .
      clauses: 2=O
      also: V L2 (V2 M2 O2 / O2 V2 M2) / O2 V L2 V2 M2
    making-wishes.5:
      say: X [ a=QUESTION ] | V do=CONDITIONAL të=SUBJUNCTIVE donit=want+you:ju>wish@wish-with(do_të_donit) | T ndonjëherë=ever | Vb të=SUBJUNCTIVE jetonit=live+IMPERFECT | P në=in një=INDEFINITE periferi=suburb të=LINKER qetë=quiet ?
      also: X V Vb (T P) / T X V Vb P
    story.1:
      say: M i=LINKER lodhur=tired dhe=and i=LINKER zymtë=gloomy , | S Tomi=tom | V po=PROGRESSIVE qëron=peel | O patate=potato | P në=in kuzhinën=kitchen e_tij=his të=LINKER nxehtë=hot .
    story.2:
      say: X ah=EMPHASIS sikur=if:sikur>wish | V të=SUBJUNCTIVE kisha=have+i+IMPERFECT | O një=INDEFINITE jaht=yacht | M në_vend_të=instead-of restorantit=restaurant !
    story.3:
      say: L2 po=if:po | V2 të=SUBJUNCTIVE kishe=have+you+IMPERFECT | O2 një=INDEFINITE jaht=yacht , | O çfarë=what | V@verb-after-focus do=CONDITIONAL të=SUBJUNCTIVE bëje=do+you | T gjithë=all ditën=day ?
    story.4:
      say: V do=CONDITIONAL të=SUBJUNCTIVE lundroja=sail+i | P drejt=toward>to një=INDEFINITE ishulli=island | L2 dhe=and | V2 do=CONDITIONAL të=SUBJUNCTIVE gatuaja=cook | O2 gjellë=stew me=with peshk=fish | R2 për=for fshatarët=villager .
      clauses: 2=main
    story.5:
      say: X urime=congratulations , | T@marker-before-verb(sapo) sapo=just | V hape=open+you+AORIST | O një=INDEFINITE restorant=restaurant tjetër=other !
  questions:
    - Çfarë po bën Tomi ndërsa ëndërron? | Po qëron patate. | Po lan enët. | Po pjek bukë.
    - Çfarë do të bënte Tomi në ishull? | Do të gatuante për njerëzit. | Do të flinte në plazh. | Do të ndërtonte një shtëpi.

regrets:
  title: Pengjet
  patterns:
    unreal-past:
      name: Të përfytyrosh një të shkuar tjetër
      shape: po të kisha V … , do të kisha V …
      notes: unreal-past-with(po_të_kisha) unreal-result-with(do_të_kisha) verb-form-after(kisha,PARTICIPLE)
      forms:
        - dal → po të kisha dalë
        - kap → do të kisha kapur
        - digjen → do të ishin djegur
    past-mistakes:
      name: Çfarë duhej të ishte bërë
      shape:
        - S duhej të kishte V O
        - S nuk duhej të kishte V O
      notes: should-have-with(duhej_të_kisha) word-never-changes(duhej) verb-form-after(kisha,PARTICIPLE)
      forms:
        - duhet të lexoj → duhej të kisha lexuar
        - duhet të këshillohem → duhej të isha këshilluar
  sentences:
    unreal-past.1:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE kisha=PAST_PERFECT+i@unreal-past-with(po_të_kisha) dalë=go-out>leave | T2 më=COMPARATIVE herët=early , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT kisha=AUXILIARY+i kapur=catch-transport | O trenin=train .
      also: (V O) , L2 V2 T2 / L2 V2 T2 , O V
      not: kisha dalë > kam dalë @unreal-past-with(po_të_kisha) / kisha dal @verb-form-after(kisha,PARTICIPLE) / isha dalë @auxiliary-choice(dal,kam)
    unreal-past.2:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE kishe=PAST_PERFECT+you@unreal-past-with(po_të_kishe) ndjekur=follow | O2 recetën=recipe , | S petullat=pancake+PLURAL | V nuk=not do=CONDITIONAL të=SUBJUNCTIVE ishin=AUXILIARY djegur=burn-intransitive .
      also:
        - (S V) , L2 V2 O2 / L2 V2 O2 , V S
        - S , L2 V2 O2 , V
      not: ishin djegur > kishin djegur @auxiliary-choice(digjem,jam) / janë djegur @unreal-result-with(do_të_ishin) / ishte djegur @verb-agrees
    unreal-past.3:
      say: V do=CONDITIONAL të=SUBJUNCTIVE kishim=AUXILIARY+we mbërritur=arrive | T më=COMPARATIVE shpejt=soon | L2 po=if:po | V2 të=SUBJUNCTIVE kishim=PAST_PERFECT+we@unreal-past-with(po_të_kishim) zgjedhur=choose | O2 [ një=INDEFINITE ] rrugë=route tjetër=other .
      also:
        - L2 V2 O2 , V T / V2 O2 , V T ~L2
        - do të kishim mbërritur më shpejt po të kishim zgjedhur një tjetër rrugë.
        - po të kishim zgjedhur një tjetër rrugë, do të kishim mbërritur më shpejt.
    unreal-past.4:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos kishte=PAST_PERFECT@unreal-past-with(po_të_mos_kishte) ardhur=come | S2 helikopteri=helicopter , | S marinarët=sailor+PLURAL | V do=CONDITIONAL të=SUBJUNCTIVE ishin=AUXILIARY mbytur=drown .
      also:
        - (S V) , L2 V2 S2 / L2 V2 S2 , V S
        - S , L2 V2 S2 , V / S2 L2 V2 , S V
        - S V , S2 L2 V2
      not: mos kishte ardhur > nuk kishte ardhur @negation-with(mos) / mos ka ardhur @unreal-past-with(po_të_mos_kishte) / mos kishte erdhi @verb-form-after(kishte,PARTICIPLE)
    unreal-past.5:
      say: X [ a=QUESTION ] | V do=CONDITIONAL të=SUBJUNCTIVE kishte=AUXILIARY+she dhënë_dorëheqjen=resign | L2 sikur=if:sikur | S2 punëdhënësi=employer | V2 ta=SUBJUNCTIVE+she kishte=PAST_PERFECT@unreal-past-with(sikur_të_kishte) paguar=pay | M2 më_shumë=more ?
      also:
        - L2 (S2 V2-M2) , X V / X V L2 V2 (S2 M2) / L2 V2 S2 M2 , X V
        - L2 V2 M2 S2 , X V
    past-mistakes.1:
      say: V duhej=should+IMPERFECT@should-have-with(duhej_të_kisha) | Vb ta=SUBJUNCTIVE+OBJECT kisha=PAST_PERFECT+i lexuar=read | O kontratën=contract | M me=with më_shumë=more kujdes=attention:kujdes>carefully .
      also: V Vb M O / O V Vb M
      not: kisha lexuar > kam lexuar @should-have-with(duhej_të_kisha) / kisha lexoj @verb-form-after(kisha,PARTICIPLE) / isha lexuar @auxiliary-choice(lexoj,kam)
    past-mistakes.2:
      say: V duhej=should+IMPERFECT@should-have-with(duhej_të_ishit) | Vb të=SUBJUNCTIVE ishit=PAST_PERFECT+you:ju këshilluar=consult | M me=with [ një=INDEFINITE ] mjek=doctor | L2 para_se=before:para_se | V2 të=SUBJUNCTIVE merrnit=take-medicine | O2 këtë=this ilaç=medication .
      also: L2 V2 O2 , V Vb M
      not: duhej të ishit > duhej të kishit @auxiliary-choice(këshillohem,jam) / duheshit të ishit @word-never-changes(duhej) / duhej të ishe @polite-you(ishit)
    past-mistakes.3:
      say: V nuk=not duhej=should+IMPERFECT@should-have-with(duhej_të_kishim) | Vb t'i=SUBJUNCTIVE+OBJECT kishim=PAST_PERFECT+we shpenzuar=spend | O të_gjitha=all kursimet=savings [ tona=our ] | M për=for>on mobilie=furniture .
      also:
        - V Vb M O / O V Vb M
        - nuk duhej t'i kishim shpenzuar kursimet tona të gjitha për mobilie.
    past-mistakes.4:
      say: S prodhuesi=manufacturer | V duhej=should+IMPERFECT@should-have-with(duhej_të_kishte) | Vb t'i=SUBJUNCTIVE+OBJECT kishte=PAST_PERFECT paralajmëruar=warn | O klientët=customer | M për=about kabllot=cable me_defekt=faulty .
      also:
        - M S V Vb O
        - S V Vb M O / (O S) V Vb M
      not: kishte paralajmëruar > ka paralajmëruar @should-have-with(duhej_të_kishte) / kishin paralajmëruar @verb-agrees / kishte paralajmëroi @verb-form-after(kishte,PARTICIPLE)
    past-mistakes.5:
      say: X [ a=QUESTION ] | V duhej=should+IMPERFECT@should-have-with(duhej_të_isha) | Vb t'i=SUBJUNCTIVE+DATIVE isha=PAST_PERFECT+i përgjigjur=respond | M më=more:më qetë=calmly | R kritikës=criticism+DATIVE së_saj=her ?
      also: X V Vb R M / R X V Vb M
    story.1:
      say: S zoti_Silva=mr-silva | V kthehet=return | P nga=from një=INDEFINITE udhëtim=trip i=LINKER gjatë=long | L2 dhe=and | V2 e=OBJECT gjen=find | O2 kopshtin=garden | C2 plot=full me=with>of barëra_të_këqija=weed .
      clauses: 2=main
    story.2:
      say: X më_vjen_keq=regret>sorry , | V nuk=not duhej=should+IMPERFECT | Vb ta=SUBJUNCTIVE+OBJECT kisha=PAST_PERFECT+i lënë_pas_dore=neglect | O kopshtin=garden tuaj=your:juaj .
    story.3:
      say: T pastaj=then | V zbulojnë=discover+they | O një=INDEFINITE kungull=pumpkin gjigant=enormous | P prapa=behind gardhit=fence>hedge .
    story.4:
      say: L2 po=if:po | V2 të=SUBJUNCTIVE kisha=PAST_PERFECT+i qenë=be | P2 këtu=here , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT kisha=AUXILIARY+i hequr=remove | O këtë=this bimë=plant | M bashkë=together me=with barërat_e_këqija=weed .
    story.5:
      say: S kungulli=pumpkin | V fiton=win | O një=INDEFINITE çmim=prize | L2 dhe=and | T2 tani=now | S2 Omari=omar | V2 e=OBJECT quan=call-name | O2 veten=self | M2 me_krenari=proudly | C2 kopshtar=gardener .
      clauses: 2=main
  questions:
    - Ku po rritet kungulli? | Prapa gardhit. | Pranë portës. | Nën një stol.
    - Pse shpëtoi bima e kungullit? | Omari e la pas dore kopshtin. | Omari e ujiste çdo ditë. | Zoti Silva e mbuloi.

getting-things-done:
  title: Të mbarosh punë
  patterns:
    having-things-done:
      name: Ta porositësh një punë
      shape:
        - S çon / jep O për të V
        - S thërret O që të V
      notes: have-done-with(çoj_për_ta_riparuar) verb-form-after(për_të,PARTICIPLE) contraction(të,e)
      forms:
        - e riparoj → e çoj për ta riparuar
        - e përkthej → e jap për ta përkthyer
        - e pastroj → thërras dikë që ta pastrojë
    making-and-letting:
      name: Ta detyrosh ose ta lejosh dikë të veprojë
      shape:
        - S e bën / e detyron O të V
        - S e lë O të V
      notes: causative-with(bëj_të) permission-with(lë_të) object-case(ACCUSATIVE)
      forms:
        - mendoj → më bën të mendoj
        - mbaj → më lë të mbaj
  sentences:
    having-things-done.1:
      say: V e=OBJECT çova=take-somewhere+i+AORIST@have-done-with(çova_për_ta_riparuar) | O laptopin=laptop | M për=for ta=INFINITIVE+it riparuar=repair | P në=in>at një=INDEFINITE dyqan=store afër=near tregut=market .
      also:
        - V O P M / O V (M P)
        - çova laptopin për ta riparuar në një dyqan afër tregut.
        - çova laptopin në një dyqan afër tregut për ta riparuar.
        - V M O P
      not: për ta riparuar > për ta riparoj / për ta riparova @verb-form-after(për_të,PARTICIPLE) / ta për riparuar @word-before-word(për,ta)
    having-things-done.2:
      say: T javën=week e=LINKER ardhshme=next | V [ do=FUTURE të=SUBJUNCTIVE ] na=we+DATIVE lyejnë=paint+they@have-done-with(na_lyejnë) | O tavanin=ceiling e=of kuzhinës=kitchen .
      also: V (T O)
      not: na lyejnë > lyejnë na @pronoun-before-verb / ne lyejnë @receiver-case(DATIVE) / na lyer @verb-form-after(të,SUBJUNCTIVE)
    having-things-done.3:
      say: P ku=where | V mund=can | Vb ta=SUBJUNCTIVE+OBJECT çoj=take-somewhere+i@have-done-with(çoj_për_ta_përkthyer) | O diplomën=diploma | M për=for ta=INFINITIVE+it përkthyer=translate [ në=into ] anglisht=english ?
      also:
        - O P V Vb M / M , P V Vb O
        - P V Vb M O
        - ku mund ta çoj për ta përkthyer diplomën në anglisht?
      not: ta përkthyer > ta përkthen @verb-form-after(për_të,PARTICIPLE) / përkthyer @word-needed(ta) / përkthyer ta @word-before-word(ta,përkthyer)
    having-things-done.4:
      say: V duhet=should | Vb të=SUBJUNCTIVE thërrisni=call:thërras+you:ju@have-done-with(thërras_dikë_që_të) | O dikë=someone | L2 [ që=so-that ] | V2 t'ju=SUBJUNCTIVE+you:ju>your pastrojë=clean-verb | O2 oxhakun=chimney | T2 para=before dimrit=winter .
      also:
        - T2 V Vb O L2 V2 O2 / V Vb (O T2) L2 V2 O2
        - V Vb O L2 V2 T2 O2 / V T2 Vb O L2 V2 O2
      not: pastrojë > pastron / pastruar @verb-form-after(të,SUBJUNCTIVE) / pastroj @verb-agrees
    having-things-done.5:
      say: S zonja_Novak=ms-novak | V porositi=order+AORIST@have-done-with(porositi_të) | V2@verb-before-new-subject të=SUBJUNCTIVE shtypeshin=print+PASSIVE | S2 broshura=brochure të=LINKER reja=new | M2 për=for konferencën=conference .
      clauses: 2=O
      also:
        - M2 S V V2 S2 / S V (M2 V2) S2
        - S V V2 M2 S2
    making-and-letting.1:
      say: S klienti=client | O na=we+ACCUSATIVE | V detyroi=make:detyroj+AORIST@causative-with(detyroj_të) | V2 ta=SUBJUNCTIVE+OBJECT ndryshonim=change+we | O2 dizajnin=design | T2@duration-after-verb tri=three herë=time-occasion .
      clauses: 2=C
      also: S O V (V2 T2) O2 / O V S V2 (O2 T2) / (O2 S) O V V2 T2
      not: ta ndryshonim > ndryshonim @word-needed(të) / ta ndryshuam / ta ndryshuar @verb-form-after(të,SUBJUNCTIVE)
    making-and-letting.2:
      say: S pronarja=landlady | O më=i+ACCUSATIVE | V lë=let@permission-with(lë_të) | V2 ta=SUBJUNCTIVE+OBJECT mbaj=keep-store+i | O2 biçikletën=bicycle | P2 në=in bodrum=cellar .
      clauses: 2=C
      also:
        - S O V (V2 P2 O2 / O2 V2 P2) / O2 S O V V2 P2
        - O V S V2 O2 P2
      not: më lë ta > lë më ta @pronoun-before-verb / unë lë ta @object-case(ACCUSATIVE) / më lë @word-needed(të)
    making-and-letting.3:
      say: S kjo=this melodi=melody | O më=i+ACCUSATIVE | V bën=make@causative-with(bëj_të) | T gjithmonë=always | V2 të=SUBJUNCTIVE mendoj=think+i | O2 [ për=about ] gruan=wife time=my .
      clauses: 2=C
      also: (S T) O V V2 O2 / S O V V2 (T O2)
      not: të mendoj > mendoj @word-needed(të) / të mendojë @verb-agrees / të menduar @verb-form-after(të,SUBJUNCTIVE)
    making-and-letting.4:
      say: X [ të_lutem=please:të_lutem ] , | V mos=not:mos e=OBJECT lër=let+IMPERATIVE@permission-with(lë_të) | O qenin=dog [ tënd=your ] | V2 të=SUBJUNCTIVE përtypë=chew | O2 qilimin=rug .
      clauses: 2=C
      also: V O V2 O2 , X / V , X , O V2 O2 / V O , X , V2 O2
    making-and-letting.5:
      say: T dje=yesterday | S Sara=sara dhe=and Omari=omar | V [ e=OBJECT ] lanë=let+AORIST@permission-with(lë_të) | O vajzën=daughter [ e_tyre=their ] | V2 të=SUBJUNCTIVE zbukuronte=decorate | O2 tortën=cake .
      clauses: 2=C
      also:
        - S (T V O / V T O / V O T) V2 O2 / S V O V2 O2 T
        - dje Omari dhe Sara e lanë vajzën e tyre të zbukuronte tortën.
        - Omari dhe Sara e lanë vajzën e tyre të zbukuronte tortën dje.
        - Omari dhe Sara dje e lanë vajzën e tyre të zbukuronte tortën.
    story.1:
      say: S Omari=omar | V çon=take-somewhere | M për=for pastrim=clean-verb+VERBAL_NOUN | O kostumin=suit e_tij=his të=LINKER vetëm=only-adj | T para=before>for koncertit=concert të=of shkollës=school .
    story.2:
      say: L2 para_se=before:para_se | V2 të=SUBJUNCTIVE dalë=go-out>leave , | V e=OBJECT lë=let+he | O vajzën=daughter | V3 të=SUBJUNCTIVE hajë=eat | O3 qershi=cherry | P3 në=in>on prehrin=lap e_tij=his .
      clauses: 3=C
    story.3:
      say: P në=in>on xhaketë=jacket | V@verb-before-new-subject i=he+DATIVE>his shfaqet=appear | S@new-subject-last një=INDEFINITE njollë=stain e=LINKER kuqe=red | L2 dhe=and | S2 Sara=sara | O2 e=he | V2 detyron=make:detyroj | V3 të=SUBJUNCTIVE qëndrojë=stand | M3 pa_lëvizur=still-motionless .
      clauses: 2=main 3=C2
    story.4:
      say: M me_qetësi=calmly:me_qetësi , | S ajo=she | V kap_me_gjilpërë=pin-verb | O një=INDEFINITE tulipan=tulip | P mbi=over njollë=stain .
    story.5:
      say: P në=in>at koncert=concert , | S kolegët=colleague | V thonë=say | L2 se=that-clause | S2 ai=he | V2 nuk=not është=PERFECT dukur=look-seem | T2 kurrë=never | C2 kaq=so-degree:kaq elegant=elegant .
      clauses: 2=O
  questions:
    - Çfarë e shkakton njollën? | Qershitë. | Supa me domate. | Boja e kuqe.
    - Si e zgjidh Sara problemin? | Fsheh njollën. | Lan xhaketën. | Merr hua një kostum.

cause-and-effect:
  title: Shkaku dhe pasoja
  patterns:
    degree-and-result:
      name: Të thuash sa e fortë është pasoja
      shape:
        - S V aq C sa S V
        - S V aq M sa S V
      notes: degree-result-with(aq_…_sa) fixed-pair(aq,sa)
    growing-together:
      name: Dy gjëra që ndryshojnë bashkë
      shape: sa më … V , aq më … V
      notes: the-more-with(sa_më,aq_më) comparison-first parallel-halves
  sentences:
    degree-and-result.1:
      say: S supa=soup | V ishte=be+IMPERFECT | C aq=so-degree@degree-result-with(aq_…_sa) e=LINKER kripur=salty , | L2 sa=that-clause:sa | S2 askush=nobody | V2 nuk=not mund=can | V2b ta=SUBJUNCTIVE+it hante=eat .
      also:
        - (S V C / C V S) , L2 (S2 V2-V2b)
        - supa ishte aq shumë e kripur, sa askush nuk mund ta hante.
        - supa ishte aq shumë e kripur, sa nuk mund ta hante askush.
        - V C S , L2 (S2 V2-V2b)
      not: aq e kripur > shumë e kripur @fixed-pair(aq,sa) / e aq kripur @word-before-word(aq,e) / aq i kripur @adjective-agrees
    degree-and-result.2:
      say: S mjegulla=fog | V ishte=be+IMPERFECT | C aq=so-degree@degree-result-with(aq_…_sa) e=LINKER dendur=dense , | L2 sa=that-clause:sa | V2 nuk=not mund=can | V2b ta=SUBJUNCTIVE+OBJECT shihnim=see+we | O2 urën=bridge .
      also:
        - (S V C / C V S) , L2 (O2 V2-V2b)
        - V C S , L2 (O2 V2-V2b)
      not: sa > si / sesa / nëse @fixed-pair(aq,sa)
    degree-and-result.3:
      say: S [ ajo=she ] | V foli=speak+AORIST | M me=with aq=so-degree@degree-result-with(aq_…_sa) vetëbesim=confidence>confidently , | L2 sa=that-clause:sa | S2 investitorët=investor | V2 besuan=believe+AORIST | O2 çdo=every fjalë=word .
      also:
        - M V S , L2 S2 V2 O2
        - ajo foli aq me vetëbesim, sa investitorët besuan çdo fjalë.
        - (S V M / M V S) , L2 V2 S2 O2
    degree-and-result.4:
      say: V ishte=be+IMPERFECT | C [ një=INDEFINITE ] ditë=day aq=so-degree>such@degree-result-with(aq_…_sa) e=LINKER lodhshme=exhausting , | L2 sa=that-clause:sa | V2 më=i+ACCUSATIVE zuri_gjumi=fall-asleep+AORIST | T2 gjatë=during>at darkës=dinner .
      also:
        - V C , L2 T2 V2
        - ishte një ditë aq shumë e lodhshme, sa më zuri gjumi gjatë darkës.
      not: aq e lodhshme > shumë e lodhshme @fixed-pair(aq,sa) / e aq lodhshme @word-before-word(aq,e) / aq i lodhshëm @adjective-agrees
    degree-and-result.5:
      say: V kishte=exist+IMPERFECT | O@existing-thing-after-verb aq=so-degree@degree-result-with(aq_…_sa) [ shumë=many ] kandidatë=candidate , | L2 sa=that-clause:sa | S2 intervistat=job-interview | V2 zgjatën=last-verb+AORIST | T2@duration-after-verb gjithë=all javën=week .
      also:
        - (V O) , L2 (S2 V2-T2)
        - kandidatë kishte aq shumë, sa intervistat zgjatën gjithë javën.
    growing-together.1:
      say: M2@comparison-first sa=as:sa@the-more-with(sa_më,aq_më) më=more:më shumë=much | V2 ushtrohem=practice-verb+i , | M@comparison-first aq=so-degree më=more:më [ e=LINKER ] sigurt=certain>confidently | V@verb-after-focus flas=speak+i .
      not: aq më > më aq @word-before-word(aq,më) / sa më / ashtu më @the-more-with(sa_më,aq_më)
    growing-together.2:
      say: C2@comparison-first sa=as:sa@the-more-with(sa_më,aq_më) më=COMPARATIVE e=LINKER madhe=big | V2 [ të=SUBJUNCTIVE jetë=be ] | S2 kredia=loan , | C@comparison-first aq=so-degree më=COMPARATIVE të=LINKER larta=high | V@verb-after-focus [ janë=be ] | S pagesat=payment mujore=monthly .
      not: sa më > si më / aq më @the-more-with(sa_më,aq_më) / më sa @word-before-word(sa,më)
    growing-together.3:
      say: M2@comparison-first sa=as:sa@the-more-with(sa_më,aq_më) më_shumë=more | V2 t'i=SUBJUNCTIVE+OBJECT fërkoni=rub+you:ju | O2 sytë=eye+PLURAL , | M@comparison-first aq=so-degree më_shumë=more | V@verb-after-focus do=FUTURE t'ju=SUBJUNCTIVE+you:ju kruhen=itch+they .
      also:
        - O2 , M2 V2 , M V
        - M2 V2 , M V O2
      not: aq > sa / ashtu / shumë @the-more-with(sa_më,aq_më)
    growing-together.4:
      say: M2@comparison-first sa=as:sa@the-more-with(sa_më,aq_më) më_pak=less | O2@focus-before-verb plastikë=plastic | V2@verb-after-focus [ të=SUBJUNCTIVE ] përdorim=use+we , | M@comparison-first aq=so-degree më_pak=less | V@verb-after-focus [ e=OBJECT ] dëmtojmë=harm-verb+we | O mjedisin=environment .
      also: M2 V2 O2 , M V O
    growing-together.5:
      say: T2@comparison-first sa=as:sa@the-more-with(sa_më,aq_më) më_shumë=more>long-time | V2 zgjaste=last-verb+IMPERFECT | S2 thatësira=drought , | C@comparison-first aq=so-degree më=more:më i=LINKER shtrenjtë=expensive | V@verb-after-focus bëhej=become+IMPERFECT | S gruri=wheat .
    story.1:
      say: S macja=cat e=of zotit_Silva=mr-silva | V ngjitet=climb | M aq=so-degree lart=high-adv | P në=in>up një=INDEFINITE pishë=pine-tree , | L2 sa=that-clause:sa | S2 askush=nobody | V2 nuk=not e=it arrin=reach dot=can:dot .
    story.2:
      say: M2@comparison-first sa=as:sa më=COMPARATIVE fort=loudly:fort | V2 bërtasin=shout | S2 fqinjët=neighbor , | M@comparison-first aq=so-degree më=COMPARATIVE larg=far | V@verb-after-focus zvarritet=crawl | S ajo=it | P përgjatë=along degës=branch .
    story.3:
      say: S Leo=leo | V ngjitet=climb | P në=to pemë=tree , | L2 por=but | V2 trembet=scared:trembem+become | M2 aq=so-degree shumë=much , | L3 sa=that-clause:sa | V3 nuk=not lëviz=move+he dot=can:dot .
      clauses: 2=main 3=under-2
    story.4:
      say: S macja=cat | V gogësin=yawn , | V2 kalon=pass>step-verb | P2 mbi=over të=he | L3 dhe=and | V3 zbret=descend | M3 për=for darkë=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S zoti_Silva=mr-silva | V sjell=bring | O një=INDEFINITE shkallë=ladder | L2 dhe=and | V2 premton=promise | V3 të=SUBJUNCTIVE mos=not:mos i=DATIVE tregojë=tell:tregoj | R3 asnjë=none>any gazetari=journalist+DATIVE .
      clauses: 2=main 3=O2
  questions:
    - Pse nuk lëviz më Leo? | Ka frikë. | Është lënduar. | I ka ngecur palltoja.
    - Kujt i duhet shkalla në fund? | Leos. | Maces. | Fëmijës së një fqinji.

in-what-order:
  title: Me ç'radhë
  patterns:
    earlier-past:
      name: Çfarë kishte ndodhur më parë
      shape:
        - kur S V , S kishte V O
        - S V se kishte V O
      notes: earlier-past-with(kishte) auxiliary-forms-tense(kisha,PAST_PERFECT) auxiliary-choice(mbyllem,jam)
      forms:
        - rregulloj → kisha rregulluar
        - mbyllet → ishte mbyllur
    time-limits:
      name: Të thuash kur nis ose mbaron diçka
      shape:
        - sapo V S , S V
        - S V derisa të V
      notes: as-soon-as-with(sapo) until-with(derisa) subjunctive-for-future(derisa)
      forms:
        - sapo mbaroi → sapo të mbarojë
        - derisa u bë → derisa të bëhet
  sentences:
    earlier-past.1:
      say: L2 kur=when-link | V2 arrita=reach+i+AORIST | P2 në=to ambasadë=embassy , | S [ ajo=it ] | V ishte=PAST_PERFECT@earlier-past-with(ishte_mbyllur) mbyllur=close | T [ tashmë=already ] .
      also:
        - L2 V2 P2 , S T V / S (V T) L2 V2 P2
        - L2 V2 P2 , T S V
        - T S V L2 V2 P2
      not: ishte mbyllur > është mbyllur @tense-matches-time / ishte mbyllet @verb-form-after(ishte,PARTICIPLE) / ishin mbyllur @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V vuri_re=notice+AORIST>realize | L2 se=that-clause | V2 e=OBJECT kishte=PAST_PERFECT+she@earlier-past-with(kishte) keqkuptuar=misunderstand | O2 pyetjen=question e=of klientit=client .
      clauses: 2=O
      also:
        - S V L2 O2 V2
        - Mia vuri re se kishte keqkuptuar pyetjen e klientit.
      not: kishte keqkuptuar > ishte keqkuptuar @auxiliary-choice(keqkuptoj,kam) / kishte keqkuptoj @verb-form-after(kishte,PARTICIPLE) / keqkuptuar kishte @word-before-word(kishte,keqkuptuar)
    earlier-past.3:
      say: L2 kur=when-link | V2 mbërriti=arrive+AORIST | S2 hidrauliku=plumber , | S [ ne=we ] | V e=OBJECT kishim=PAST_PERFECT+we@earlier-past-with(kishim) rregulluar=fix | T [ tashmë=already ] | O rrjedhjen=leak-noun .
      also:
        - L2 (V2 S2) , S (V T O) / S (V T O) L2 (V2 S2)
        - kur mbërriti hidrauliku, ne kishim rregulluar tashmë rrjedhjen.
        - kur mbërriti hidrauliku, ne tashmë kishim rregulluar rrjedhjen.
        - kur hidrauliku mbërriti, ne kishim rregulluar tashmë rrjedhjen.
        - kur hidrauliku mbërriti, ne tashmë kishim rregulluar rrjedhjen.
        - ne kishim rregulluar tashmë rrjedhjen kur mbërriti hidrauliku.
        - ne tashmë kishim rregulluar rrjedhjen kur mbërriti hidrauliku.
        - L2 (V2 S2) , T S V O
        - kur mbërriti hidrauliku, ne kishim rregulluar rrjedhjen tashmë.
        - T S V O L2 (V2 S2)
        - kur hidrauliku mbërriti, ne kishim rregulluar rrjedhjen tashmë.
        - ne kishim rregulluar tashmë rrjedhjen kur hidrauliku mbërriti.
    earlier-past.4:
      say: X [ a=QUESTION ] | V kishe=PAST_PERFECT+you@earlier-past-with(kishe) përdorur=use | T ndonjëherë=ever | O mikroskop=microscope | L2 para_se=before:para_se | V2 të=SUBJUNCTIVE filloje=start+you | V2b të=SUBJUNCTIVE studioje=study | O2 biologji=biology ?
      also:
        - X V O T L2 V2 V2b O2 / L2 V2 V2b O2 , X V (T O)
        - T X V O L2 V2 V2b O2
    earlier-past.5:
      say: S pasagjerët=passenger | V ishin=be+IMPERFECT | C të=LINKER tërbuar=furious , | L2 sepse=because | S2 sendet=belongings e_tyre=their | V2 ishin=PAST_PERFECT@earlier-past-with(ishin_zhdukur) zhdukur=vanish .
      also:
        - S V C , L2 V2 S2 / L2 S2 V2 , S V C
        - pasagjerët ishin tërbuar, sepse sendet e tyre ishin zhdukur.
        - L2 V2 S2 , S V C
        - pasagjerët ishin tërbuar, sepse ishin zhdukur sendet e tyre.
      not: ishin zhdukur > kishin zhdukur @auxiliary-choice(zhdukem,jam) / ishte zhdukur @verb-agrees / ishin zhduken @verb-form-after(ishin,PARTICIPLE)
    time-limits.1:
      say: V [ do=FUTURE të=SUBJUNCTIVE ] të=you+DATIVE telefonoj=call+i | L2 sapo=as-soon-as@as-soon-as-with(sapo) | V2 të=SUBJUNCTIVE@subjunctive-for-future(sapo) mbarojë=end-verb | S2 seminari=seminar .
      also: V L2 S2 V2 / L2 (V2 S2) , V
      not: të mbarojë > mbaroi / mbaronte @subjunctive-for-future(sapo) / mbarojë @word-needed(të)
    time-limits.2:
      say: V trazoje=stir+IMPERATIVE+OBJECT | M lehtë=gently | O përzierjen=mixture | L2 derisa=until@until-with(derisa) | V2 të=SUBJUNCTIVE bëhet=become+it | C2 e=LINKER njëtrajtshme=smooth .
      also:
        - (V O) M L2 V2 C2 / L2 V2 C2 , V (M O)
        - M V O L2 V2 C2
      not: derisa të bëhet > derisa të bërë @verb-form-after(të,SUBJUNCTIVE) / derisa bëhej @subjunctive-for-future(derisa) / derisa të bëhen @verb-agrees
    time-limits.3:
      say: L2 sapo=as-soon-as@as-soon-as-with(sapo) | V2 u=REFLEXIVE shfaq=appear+AORIST | S2 dirigjentja=conductor+FEMININE , | S publiku=audience | V nisi=begin+AORIST | Vb të=SUBJUNCTIVE duartrokiste=clap .
      also:
        - L2 S2 V2 , S V Vb / S V Vb L2 (S2 V2) / S , L2 V2 S2 , V Vb
        - S , L2 S2 V2 , V Vb
    time-limits.4:
      say: V nuk=not mund=can | Vb ta=SUBJUNCTIVE+OBJECT fillojmë=start+we | O projektin=project | L2 derisa=until@until-with(derisa) | V2 të=SUBJUNCTIVE marrim=receive+we | O2 pagesën=payment .
      also:
        - O V Vb L2 V2 O2 / L2 V2 O2 , (V-Vb O)
        - nuk mund të fillojmë projektin derisa ta marrim pagesën.
        - derisa ta marrim pagesën, nuk mund të fillojmë projektin.
      not: të marrim > morëm / merrnim @subjunctive-for-future(derisa) / marrim të @word-before-word(të,marrim)
    time-limits.5:
      say: S këmbësorët=pedestrian | V pritën=wait+AORIST | M me_durim=patiently | L2 derisa=until@until-with(derisa) | S2 semafori=traffic-light | V2 u=REFLEXIVE bë=become+AORIST | C2 i=LINKER gjelbër=green .
      also:
        - S (V M) L2 (S2 V2-C2) / L2 S2 V2 C2 , S V M
        - S V M L2 V2 S2 C2 / L2 V2 (S2 C2) , S V M / M S V L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V punoi=work+AORIST | M për=for>on tezën=thesis | L2 derisa=until , | T2 në=in>at agim=dawn , | S2 laptopi=laptop | V2 iu=she+REFLEXIVE prish=break-down+AORIST | M2 papritur=suddenly .
    story.2:
      say: V nuk=not kishte=PAST_PERFECT+she bërë=make | T kurrë=never | O kopje_rezervë=backup , | L2 prandaj=so | V2 i=DATIVE telefonoi=call+AORIST | R2 Tomit=tom | M2 me=with>in lot=tear në=in sy=eye .
      clauses: 2=main
    story.3:
      say: L2 sapo=as-soon-as | V2 dëgjoi=hear+AORIST | O2 lajmin=news , | S ai=he | R i=she+DATIVE | V solli=bring+AORIST | O një=INDEFINITE kopje=copy të=LINKER shtypur=print .
    story.4:
      say: S ajo=she | V kishte=PAST_PERFECT harruar=forget | L2 se=that-clause | T2 të_dielën=sunday | R2 i=he+DATIVE | V2@verb-after-clitics kishte=PAST_PERFECT dërguar=send | O2 një=INDEFINITE draft=draft .
      clauses: 2=O
    story.5:
      say: V nuk=not kuptova=understand+i+AORIST | O asgjë=nothing , | L2 por=but | V2 ia=DATIVE+it kam=PERFECT+i treguar=show | M2 me_krenari=proudly | R2 çdo=every klienti=customer+DATIVE !
      clauses: 2=main
  questions:
    - Çfarë kishte harruar Nina? | Se Tomi kishte një draft. | Fjalëkalimin. | Datën e provimit.
    - Çfarë ka bërë Tomi me tezën? | Ua ka treguar klientëve. | I ka ndrequr gabimet. | Ka shkruar receta mbi të.

making-a-case:
  title: Të argumentosh
  patterns:
    adding-a-point:
      name: Të shtosh një pikë më të fortë
      shape:
        - S V jo vetëm … , por edhe …
        - S jo vetëm që V , por V edhe O
      notes: not-only-with(jo_vetëm,por_edhe) word-for-this-sense(jo,nuk) parallel-halves
    one-or-none:
      name: Njëra nga të dyja ose asnjëra
      shape:
        - S V ose … , ose …
        - S nuk V as … , as …
      notes: either-or-with(ose_…_ose) neither-nor-with(as_…_as) negative-concord(as)
  sentences:
    adding-a-point.1:
      say: S ky=this apartament=apartment | V është=be | C jo=not:jo@not-only-with(jo_vetëm,por_edhe) vetëm=only i=LINKER rehatshëm=cozy , | Cb por=but edhe=also i=LINKER përballueshëm=affordable .
      also:
        - ky apartament jo vetëm është i rehatshëm, por edhe i përballueshëm.
        - ky apartament është jo vetëm i përballueshëm, por edhe i rehatshëm.
      not: por edhe > edhe por @word-before-word(por,edhe) / ose edhe / por ende @not-only-with(jo_vetëm,por_edhe)
    adding-a-point.2:
      say: S energjia=energy diellore=solar | V është=be | C jo=not:jo@not-only-with(jo_vetëm,por_edhe) vetëm=only më=COMPARATIVE e=LINKER pastër=clean , | Cb por=but edhe=also më=COMPARATIVE e=LINKER lirë=cheap | M se=than qymyri=coal .
      also:
        - S V C M , Cb
        - energjia diellore jo vetëm është më e pastër, por edhe më e lirë se qymyri.
        - energjia diellore është jo vetëm më e lirë, por edhe më e pastër se qymyri.
    adding-a-point.3:
      say: S [ ju=you:ju ] | X@particle-before-focus(jo_vetëm) jo=not:jo@not-only-with(jo_vetëm,por_edhe) vetëm=only [ që=that-clause:që ] | V identifikuat=identify+AORIST | O problemin=problem , | L2 por=but | V2 gjetët=find+AORIST | X2@particle-before-focus(edhe) edhe=also | O2 [ një=INDEFINITE ] zgjidhje=solution .
      clauses: 2=main
      also: S X V O , L2 X2 V2 O2
      not: jo vetëm > nuk vetëm @word-for-this-sense(jo,nuk) / mos vetëm @word-for-this-sense(jo,mos) / vetëm jo @word-before-word(jo,vetëm)
    adding-a-point.4:
      say: S vaksinat=vaccine | V mbrojnë=protect | O jo=not:jo@not-only-with(jo_vetëm,por_edhe) vetëm=only fëmijët=child tanë=our , | Ob por=but [ edhe=also ] gjithë=whole komunitetin=community .
      also: vaksinat jo vetëm mbrojnë fëmijët tanë, por edhe gjithë komunitetin.
      not: por edhe > edhe por @word-before-word(por,edhe) / ose edhe / por as @not-only-with(jo_vetëm,por_edhe)
    adding-a-point.5:
      say: S [ ajo=she ] | V është=be | C jo=not:jo@not-only-with(jo_vetëm,por_edhe) vetëm=only kolegia=colleague+FEMININE ime=my , | Cb por=but edhe=also mikja=friend+FEMININE ime=my më=SUPERLATIVE e=LINKER ngushtë=close-adj .
      also: ajo jo vetëm është kolegia ime, por edhe mikja ime më e ngushtë.
    one-or-none.1:
      say: V mund=can | X@particle-before-focus(ose) [ ose=either ] | Vb ta=SUBJUNCTIVE+OBJECT shtyjmë=postpone+we | O konferencën=conference , | L2 ose=or@either-or-with(ose_…_ose) | V2 ta=SUBJUNCTIVE+it zhvillojmë=hold-event | M2 online=online .
      clauses: 2=main
      also:
        - O (V X) Vb , L2 V2 M2 / X V Vb O , L2 V2 M2
        - mund ose ta zhvillojmë konferencën online, ose ta shtyjmë.
        - mund ose ta zhvillojmë online konferencën, ose ta shtyjmë.
    one-or-none.2:
      say: V nuk=not@negative-concord(as) kam=have+i | O [ as=neither ] kohë=time , | Ob as=nor@neither-nor-with(as_…_as) energji=energy | M për=for grindje=argument-quarrel .
      also:
        - M V O , Ob / O , Ob V M
        - nuk kam as energji, as kohë për grindje.
        - për grindje nuk kam as energji, as kohë.
        - M O , Ob V
      not: nuk kam > kam @negative-concord(as) / jo kam @word-for-this-sense(nuk,jo) / kam nuk @negation-before-verb
    one-or-none.3:
      say: V mund=can | Vb ta=SUBJUNCTIVE+OBJECT dorëzoni=submit+you:ju | O aplikimin=application | M [ ose=either ] online=online , | Mb ose=or@either-or-with(ose_…_ose) personalisht=in-person .
      also:
        - O V Vb M , Mb
        - mund ta dorëzoni aplikimin ose personalisht, ose online.
        - aplikimin mund ta dorëzoni ose personalisht, ose online.
        - V Vb M , Mb O
      not: ose personalisht > as personalisht / por personalisht / se personalisht @either-or-with(ose_…_ose)
    one-or-none.4:
      say: S as=neither@neither-nor-with(as_…_as) shitësi=seller , as=nor prodhuesi=manufacturer | V nuk=not@negative-concord(as) iu=DATIVE+REFLEXIVE përgjigjën=answer+AORIST | R ankesës=complaint+DATIVE sime=my .
      also:
        - R (V S) / V R S
        - as prodhuesi, as shitësi nuk iu përgjigjën ankesës sime.
        - ankesës sime nuk iu përgjigjën as prodhuesi, as shitësi.
      not: nuk iu > iu @negative-concord(as) / iu nuk @word-before-word(nuk,iu) / jo iu @word-for-this-sense(nuk,jo)
    one-or-none.5:
      say: L@linker-first ose=either@either-or-with(ose_…_ose) | S ky=this termometër=thermometer | V është=be | C me_defekt=faulty , | L2 ose=or | S2 [ ti=you ] | V2 ke=have | O2 temperaturë=fever të=LINKER lartë=high .
      clauses: 2=main
      also:
        - L S2 V2 O2 , L2 S V C / L V C S , L2 S2 V2 O2 / S L V C , L2 S2 V2 O2 / S V C , L2 S2 V2 O2 ~L
        - L S2 V2 O2 , L2 V C S / L V S C , L2 S2 V2 O2
    story.1:
      say: S ëmbëlsira=dessert e=LINKER re=new e=of Tomit=tom | V përmban=contain | O jo=not:jo vetëm=only pjeshkë=peach , | Ob por=but edhe=also ullinj=olive .
    story.2:
      say: S as=neither Mia=mia , as=nor Leo=leo | V nuk=not hanë=eat dot=can:dot | O më_shumë=more se=than një=one lugë=spoonful .
    story.3:
      say: X sinqerisht=frankly , | V duhet=must | Xb@particle-before-focus(ose) ose=either | Vb të=SUBJUNCTIVE ndryshosh=change+you | O recetën=recipe , | L2 ose=or | V2 të=SUBJUNCTIVE gjesh=find | O2 miq=friend më=COMPARATIVE të=LINKER guximshëm=brave .
      clauses: 2=main
    story.4:
      say: M paksa=slightly i=LINKER fyer=offended , | S Tomi=tom | V shton=add | O ca=some:ca uthull=vinegar | L2 dhe=and | V2 e=OBJECT shërben=serve | O2 ëmbëlsirën=dessert | C2 si=as sallatë=salad .
      clauses: 2=main
    story.5:
      say: S miqtë=friend e_tij=his | V hanë=eat | O gjithçka=everything | L2 dhe=and | O2 e=he | V2@verb-after-clitics quajnë=call-name | C2 gjeni=genius .
      clauses: 2=main
  questions:
    - Çfarë i shton Tomi gatimit? | Uthull. | Mjaltë. | Ajkë.
    - Si u duket sallata Mias dhe Leos? | U pëlqen shumë. | Tepër e thartë. | Tepër e ëmbël.

adding-detail:
  title: Të shtosh hollësi
  patterns:
    owner-or-place:
      name: Të përshkruash me anë të zotëruesit ose të vendit
      shape:
        - O , S i / e të cilit V …
        - O ku S V
      notes: whose-with(i_të_cilit) relative-word-form where-clause-with(ku)
      forms:
        - autori → romani i të cilit
        - mikja → vajza e së cilës
        - pasagjerët → fluturimet e të cilëve
    extra-information:
      name: Të shtosh diçka kalimthi
      shape:
        - S , i cili V … , V O
        - S , të cilin e V … , V …
      notes: extra-information relative-word-form relative-after-noun
      forms:
        - fqinji → i cili, të cilin
        - zonja → e cila, të cilën
  sentences:
    owner-or-place.1:
      say: V kam=have+i | O një=INDEFINITE kolege=colleague+FEMININE , | S2@relative-after-noun vajza=daughter e=of së_cilës=whose-link@whose-with(e_së_cilës) | V2 luan=play-music | O2 [ në=in ] violonçel=cello .
      clauses: 2=in-O
      not: së_cilës > të_cilit / e_cila @relative-word-form / kujt @word-for-this-sense(së_cilës,kujt)
    owner-or-place.2:
      say: S kjo=this | V është=be | C shtëpiza=cottage | P2 ku=where-link@where-clause-with(ku) | V2 kaluam=spend-time+we+AORIST | O2 verën=summer tonë=our të=LINKER parë=first | M2 bashkë=together .
      clauses: 2=in-C
      also:
        - S V C P2 V2 M2 O2
        - C P2 V2 (O2 M2) V S
      not: ku > kur / kush / e_cila @where-clause-with(ku)
    owner-or-place.3:
      say: S pasagjerët=passenger , | S2@relative-after-noun fluturimet=flight e=of të_cilëve=whose-link@whose-with(e_të_cilëve) | V2 u=PASSIVE anuluan=cancel+AORIST , | V do=FUTURE të=SUBJUNCTIVE marrin=receive | O dëmshpërblim=compensation .
      clauses: 2=in-S
      also: (V O) S , S2 V2
      not: të_cilëve > të_cilit / të_cilët / së_cilës @relative-word-form
    owner-or-place.4:
      say: X [ a=QUESTION ] | V dini=know+you:ju | O ndonjë=any vend=place | P2 ku=where-link@where-clause-with(ku) | V2 [ mund=can ] | V2b të=SUBJUNCTIVE marr=take+i>rent-verb | M2 me=with qira=rent-noun>rent-verb | O2 [ një=INDEFINITE ] skuter=scooter ?
      clauses: 2=in-O
      also: X V O P2 V2 V2b O2 M2
    owner-or-place.5:
      say: S Leo=leo | V intervistoi=interview-verb+AORIST | O një=INDEFINITE autor=author , | S2@relative-after-noun romani=novel i=LINKER parë=first i=of të_cilit=whose-link@whose-with(i_të_cilit) | V2 u=REFLEXIVE bë=become+AORIST | C2 bestseller=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S fqinji=neighbor im=my , | S2 [ i_cili=RELATIVE@extra-information | V2 është=be ] | C2 inxhinier=engineer në_pension=retired , | R më=i+DATIVE>my | V riparoi=repair+AORIST | O teleskopin=telescope .
      clauses: 2=in-S
      not: i_cili > e_cila / të_cilin @relative-word-form / kush @word-for-this-sense(i_cili,kush)
    extra-information.2:
      say: S mulliri=mill i=LINKER vjetër=old , | S2 i_cili=RELATIVE@extra-information | V2 ishte=be+IMPERFECT | C2 bosh=empty | T2@duration-after-verb për=for dekada=decade , | T tani=now | V është=be | C muze=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2 C2 T2 / T2 V2 C2 / V2 T2 C2) , (T V C / V T C / V C T) / T S , S2 (T2 V2-C2) , V C
        - S , C2 T2 , (T V) C ~S2 ~V2
        - T S , S2 V2 T2 C2 , V C
    extra-information.3:
      say: S zonja_Novak=ms-novak , | S2 e_cila=RELATIVE@extra-information | T2 rrallë=seldom | V2 lavdëron=praise | O2 ndokënd=anyone , | V e=OBJECT quajti=call-name+AORIST | O skicën=sketch time=my | C kryevepër=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2) O2 , (V O C / V C O / O V C)
      not: e_cila > i_cili / të_cilën @relative-word-form / kush @word-for-this-sense(e_cila,kush)
    extra-information.4:
      say: S kjo=this pëlhurë=fabric , | O2 të_cilën=RELATIVE+ACCUSATIVE@relative-word-form | V2 e=OBJECT@pronoun-repeats-noun(e) bleva=buy+i+AORIST | P2 në=in Indi=india , | V është=PERFECT+PASSIVE ngjyrosur=dye | M me=with>by dorë=hand .
      clauses: 2=in-S
      not: të_cilën > e_cila / të_cilin / së_cilës @relative-word-form
    extra-information.5:
      say: S Leo=leo | V kthehet=return | T shpesh=often | P në=to Kajro=cairo , | P2 ku=where-link@extra-information | T2 dikur=once-formerly | V2@verb-before-object ka=PERFECT studiuar=study+he | O2 gazetari=journalism .
      clauses: 2=in-P
      also: (S V T / S T V / T S V) P , P2 (T2 V2 O2 / V2 T2 O2 / V2 O2 T2)
    story.1:
      say: S Mia=mia , | S2 e_cila=RELATIVE | V2 i=OBJECT adhuron=adore | O2 librat=book e=LINKER vjetër=old , | V gjen=find | P në=in>at treg=market | O një=INDEFINITE fotografi=photo | Pb brenda=within>in njërit=one prej=from:prej>of tyre=they .
      clauses: 2=in-S
    story.2:
      say: S ajo=it | V tregon=show | O një=INDEFINITE grua=woman të=LINKER re=young | P në=in>on verandën=porch e=of shtëpisë=house | P2 ku=where-link | V2 jeton=live | S2 zoti_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V ia=DATIVE+OBJECT çon=take-somewhere>bring | O fotografinë=photo | R zotit_Silva=mr-silva , | S2 i_cili=RELATIVE | O2 e=it | V2 vështron=gaze | M2 në=in heshtje=silence .
      clauses: 2=in-R
    story.4:
      say: S kjo=this | V është=be | C gruaja=wife ime=my , | O2@relative-after-noun librin=book e=LINKER preferuar=favorite të=of së_cilës=whose-link | V2 ia=DATIVE+OBJECT dhashë_hua=lend+i+AORIST | R2 dikujt=someone+DATIVE | T2 dyzet=forty vjet=year më_parë=ago .
      clauses: 2=in-C
    story.5:
      say: T të_nesërmen=next:e_nesërme në=in mëngjes=morning , | S ai=he | V e=OBJECT gjen=find | O atë=that libër=book | P në=in>on verandë=porch , | M me=with një=INDEFINITE pusullë=note nga=from Mia=mia .
  questions:
    - Çfarë kishte ndodhur me librin? | Zoti Silva e kishte dhënë hua. | Gruaja e tij e kishte shitur. | E kishte marrë një hajdut.
    - Çfarë gjen zoti Silva të nesërmen në mëngjes? | Librin e preferuar të gruas së tij. | Një fotografi tjetër. | Një letër të vjetër.

decisions:
  title: Vendimet
  patterns:
    action-left-out:
      name: Të zëvendësosh ose të lësh pa bërë një veprim
      shape:
        - në vend që të V O , S V O
        - S V O pa V …
      notes: instead-with(në_vend_që) without-doing-with(pa) verb-form-after(pa,PARTICIPLE)
      forms:
        - blej → në vend që të blej
        - lexoj → pa lexuar
        - këshillohem → pa u këshilluar
    preferring-an-action:
      name: Të parapëlqesh një veprim ndaj një tjetri
      shape:
        - S preferon të V sesa të V
        - më mirë V sesa të V
      notes: preference-with(preferoj) than-with(sesa) verb-form-after(të,SUBJUNCTIVE)
  sentences:
    action-left-out.1:
      say: L2 në_vend=instead-of@instead-with(në_vend_që) [ që=that-clause:që ] | V2 të=SUBJUNCTIVE blija=buy+IMPERFECT | O2 [ një=INDEFINITE ] laptop=laptop të=LINKER ri=new , | V riparova=repair+i+AORIST | O të=LINKER vjetrin=old+DEFINITE .
      also: V O , L2 V2 O2
      not: të blija > të bleva / blerë @verb-form-after(në_vend_që,SUBJUNCTIVE) / blija @word-needed(të)
    action-left-out.2:
      say: S [ ai=he ] | V e=OBJECT nënshkroi=sign+AORIST | O kontratën_e_qirasë=lease | L2 pa=without@without-doing-with(pa) | V2@infinitive-first u=REFLEXIVE këshilluar=consult+PARTICIPLE | M2 me=with [ një=INDEFINITE ] avokat=lawyer .
      also:
        - L2 V2 M2 , S V O / S , L2 V2 M2 , V O / (O S) V L2 V2 M2
        - ai nënshkroi kontratën e qirasë pa u këshilluar me një avokat.
        - pa u këshilluar me një avokat, ai nënshkroi kontratën e qirasë.
        - ai, pa u këshilluar me një avokat, nënshkroi kontratën e qirasë.
      not: pa u këshilluar > pa u këshillua / pa këshillohet @verb-form-after(pa,PARTICIPLE) / pa nuk u këshilluar @word-not-needed(nuk)
    action-left-out.3:
      say: V duhet=should | Vb të=SUBJUNCTIVE bashkëpunojmë=cooperate+we , | L2 në_vend=instead-of@instead-with(në_vend_që) [ që=that-clause:që ] | V2 të=SUBJUNCTIVE fajësojmë=blame | O2 njëri-tjetrin=each-other .
      also: L2 V2 O2 , V Vb
    action-left-out.4:
      say: X [ a=QUESTION ] | V mund=can | Vb ta=SUBJUNCTIVE+OBJECT kuptosh=understand+you | O këtë=this film=movie | L2 pa=without@without-doing-with(pa) | V2@infinitive-first [ i=OBJECT ] lexuar=read+PARTICIPLE | O2 titrat=subtitle ?
      also: L2 V2 O2 , X V Vb O / O X V Vb L2 V2 O2
      not: lexuar > lexon / lexosh / lexim @verb-form-after(pa,PARTICIPLE)
    action-left-out.5:
      say: L2 në_vend=instead-of@instead-with(në_vend_që) [ që=that-clause:që ] | V2 ta=SUBJUNCTIVE+OBJECT shisnin=sell+IMPERFECT | O2 pianon=piano , | S [ ata=they ] | V ia=DATIVE+it dhuruan=donate+AORIST | R një=INDEFINITE shkolle=school+DATIVE .
      also: S , L2 V2 O2 , V R / S (V O2) R , L2 V2 / S V R , L2 V2 O2 / L2 V2 , S (V O2) R / L2 S V2 O2 , V R
    preferring-an-action.1:
      say: V preferoj=prefer+i@preference-with(preferoj) | Vb të=SUBJUNCTIVE eci=walk | L2 sesa=than:sesa@than-with(sesa) | V2 të=SUBJUNCTIVE marr=take-transport | O2 një=INDEFINITE autobus=bus plot=crowded [ me=with njerëz=people ] .
      also: L2 V2 O2 , V Vb
      not: sesa > sepse / si / nga @than-with(sesa)
    preferring-an-action.2:
      say: V preferon=prefer+you@preference-with(preferon) | Vb të=SUBJUNCTIVE grish=chop | O qepët=onion | L2 apo=or:apo@word-for-this-sense(apo,ose) | V2 të=SUBJUNCTIVE qërosh=peel | O2 patatet=potato ?
      clauses: 2=main
      also: V V2 O2 L2 Vb O
      not: të qërosh > të qëron / qëruar @verb-form-after(preferoj,SUBJUNCTIVE) / qërosh @word-needed(të)
    preferring-an-action.3:
      say: S shumë=many punonjës=employee | V preferojnë=prefer@preference-with(preferojnë) | Vb të=SUBJUNCTIVE punojnë=work | P nga=from>at shtëpia=home | L2 sesa=than:sesa | V2 të=SUBJUNCTIVE bëjnë_vajtje-ardhje=commute | T2 çdo=every ditë=day .
      also: S V Vb P L2 T2 V2 / L2 V2 T2 , S V Vb P
    preferring-an-action.4:
      say: M@emphasis-first më=COMPARATIVE mirë=well>prefer@preference-with(më_mirë_…_sesa) | V [ të=SUBJUNCTIVE ] humbim=lose+we | O para=money | L2 sesa=than:sesa | V2 të=SUBJUNCTIVE mashtrojmë=deceive | O2 klientët=client [ tanë=our ] .
      also: L2 V2 O2 , M V O
      not: më mirë > mirë / shumë mirë @preference-with(më_mirë_…_sesa) / mirë më @word-before-word(më,mirë)
    preferring-an-action.5:
      say: S Sara=sara | V preferon=prefer@preference-with(preferon) | Vb t'i=SUBJUNCTIVE+OBJECT zgjidhë=solve | O problemet=problem | L2 sesa=than:sesa | V2 të=SUBJUNCTIVE ankohet=complain | M2 [ për=about to=they ] .
      also: S V O Vb L2 V2 M2 / S O V Vb L2 V2 M2
    story.1:
      say: S një=INDEFINITE spital=hospital prestigjioz=prestigious në=in Kanada=canada | V i=DATIVE ofron=offer | R Sarës=sara | O një=INDEFINITE punë=job të=LINKER mirëpaguar=well-paid si=as drejtoreshë=director+FEMININE .
    story.2:
      say: L2 në_vend=instead-of që=that-clause:që | V2 të=SUBJUNCTIVE festojë=celebrate , | S ajo=she | V fshin=sweep | O tarracën=terrace | L3 pa=without | V3@infinitive-first thënë=say | O3 asnjë=none fjalë=word .
    story.3:
      say: X sinqerisht=frankly , | V preferoj=prefer+i | Vb të=SUBJUNCTIVE kuroj=treat-medically | O pacientë=patient | L2 sesa=than:sesa | V2 të=SUBJUNCTIVE rri=stay>sit | T2 gjithë=all ditën=day | P2 nëpër=across>in mbledhje=meeting .
    story.4:
      say: L atëherë=then:atëherë | V le=let@suggestion-with(le_të) të=SUBJUNCTIVE rrimë=stay+we | P në=in qytetin=town | P2 ku=where-link | S2 ti=you | V2 je=be | C2 e=LINKER lumtur=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V ndihet=feel:ndihem>be | C e=LINKER lehtësuar=relieved | L2 dhe=and | S2 Omari=omar | V2 rrëfen=confess | L3 se=that-clause | X3 gjithsesi=anyway | V3 i=OBJECT ka=PERFECT+he humbur=lose | O3 pasaportat=passport e_tyre=their .
      clauses: 2=main 3=O2
  questions:
    - Pse nuk e do Sara atë punë? | Preferon të kurojë pacientë. | Rroga është e ulët. | Në Kanada bën tepër ftohtë.
    - Çfarë rrëfen Omari? | Ka humbur pasaportat. | Ka blerë biletat. | Ka frikë nga avioni.

in-a-meeting:
  title: Në mbledhje
  patterns:
    said-or-believed:
      name: Çfarë thuhet ose besohet
      shape:
        - thuhet / besohet se S V …
        - S pritet të V
      notes: hearsay-with(thuhet_se) that-clause-with(se)
      forms:
        - them → thuhet
        - besoj → besohet
        - pres → pritet
    recommending-and-insisting:
      name: Të këshillosh dhe të ngulësh këmbë
      shape:
        - S V të V O
        - S V që S të V O
      notes: demand-takes-form(SUBJUNCTIVE) word-for-this-sense(që,se)
      forms:
        - është → këmbëngul që të jetë
        - shtyjmë → sugjeroj të shtyjmë
  sentences:
    said-or-believed.1:
      say: V thuhet=say+PASSIVE@hearsay-with(thuhet_se) | L2 se=that-clause | S2 drejtoresha=director+FEMININE e=LINKER re=new | V2 është=be | C2 shumë=very kërkuese=demanding .
      clauses: 2=S
      also: S2 V L2 V2 C2 / V L2 V2 C2 S2
      not: thuhet se > thuhet @word-needed(se) / thënë se / thuhem se @hearsay-with(thuhet_se)
    said-or-believed.2:
      say: S fitimet=profit tona=our | V pritet=expect+PASSIVE@hearsay-with(pritet_të) | Vb të=SUBJUNCTIVE rriten=rise | M ndjeshëm=significantly | T vitin=year e=LINKER ardhshëm=next .
      also:
        - (T S) V Vb M / T V Vb M S / V Vb M S T
        - S V Vb T M / S V T Vb M / V S Vb M T / T V S Vb M
      not: të rriten > rriten @word-needed(të) / të rritet @verb-agrees / të rritur @verb-form-after(të,SUBJUNCTIVE)
    said-or-believed.3:
      say: V besohet=believe+PASSIVE@hearsay-with(besohet_se) | L2 se=that-clause | O2 zjarrin=fire-blaze+DEFINITE | V2 e=OBJECT@pronoun-repeats-noun(e) shkaktoi=cause+AORIST | S2@new-subject-last një=INDEFINITE kabllo=cable me_defekt=faulty .
      clauses: 2=S
      also:
        - V L2 S2 V2 O2 / O2 V L2 V2 S2 / S2 V L2 V2 O2
        - besohet se një kabllo me defekt shkaktoi zjarrin.
        - një kabllo me defekt besohet se shkaktoi zjarrin.
      not: besohet se > besuar se / besohem se @hearsay-with(besohet_se) / besohet të @that-clause-with(se)
    said-or-believed.4:
      say: V raportohet=report-verb+PASSIVE@hearsay-with(raportohet_se) | L2 se=that-clause | S2 dy=two korporatat=corporation | V2 [ po=PROGRESSIVE ] planifikojnë=plan-verb:planifikoj | O2 [ një=INDEFINITE ] bashkim=merger .
      clauses: 2=S
      also:
        - S2 V L2 V2 O2
        - V L2 V2 O2 S2
    said-or-believed.5:
      say: V llogaritet=estimate+PASSIVE@hearsay-with(llogaritet_se) | L2 se=that-clause | S2 projekti=project | V2 do=FUTURE të=SUBJUNCTIVE zgjasë=take-time | T2@duration-after-verb një=one dekadë=decade .
      clauses: 2=S
      also:
        - S2 V L2 V2 T2
        - projekti llogaritet të zgjasë një dekadë.
        - V L2 V2 T2 S2
    recommending-and-insisting.1:
      say: R [ ju=you:ju+DATIVE ] | V@verb-after-clitics rekomandoj=recommend+i | L2 [ që=that-clause:që ] | V2 të=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) bëni=make+you:ju | O2 [ një=INDEFINITE ] kopje_rezervë=backup të=of të_dhënave=data [ tuaja=your:juaj ] .
      clauses: 2=O
      also: rekomandoj që ju të bëni një kopje rezervë të të dhënave tuaja.
    recommending-and-insisting.2:
      say: S zonja_Novak=ms-novak | V këmbëngul=insist | L2 që=that-clause:që | S2 çdo=every punonjës=employee | V2 të=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) jetë=be | C2 i=LINKER përpiktë=punctual .
      clauses: 2=O
      also: S V L2 V2 C2 S2
      not: të jetë > të është / qenë @demand-takes-form(SUBJUNCTIVE) / të jenë @verb-agrees
    recommending-and-insisting.3:
      say: V sugjeroj=suggest+i | L2 [ që=that-clause:që ] | V2 ta=SUBJUNCTIVE+OBJECT@demand-takes-form(SUBJUNCTIVE) shtyjmë=postpone+we | O2 fushatën=campaign reklamuese=advertising | T2 deri=until:deri në=in pranverë=spring .
      clauses: 2=O
      also: V L2 (O2 V2 T2 / V2 T2 O2) / O2 V L2 V2 T2
      not: ta shtyjmë > ta shtymë / ta shtyrë / shtyjmë @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.4:
      say: S punëtorët=worker | V kërkuan=demand+AORIST | L2 që=that-clause:që | S2 kompania=company | V2 t'u=SUBJUNCTIVE+they>their@demand-takes-form(SUBJUNCTIVE) rriste=raise:rrit+IMPERFECT | O2 pagat=wage .
      clauses: 2=O
      also: S V L2 V2 (S2 O2)
      not: t'u rriste > t'u rriti / t'u rritur @demand-takes-form(SUBJUNCTIVE) / t'u rrisnin @verb-agrees
    recommending-and-insisting.5:
      say: X [ a=QUESTION ] | R [ më=i+DATIVE ] | V@verb-after-clitics rekomandoni=recommend+you:ju | V2 të=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) kërkoj=look-for+i | O2 [ një=INDEFINITE ] furnitor=supplier tjetër=other ?
      clauses: 2=O
      also: a më rekomandoni të kërkoj një tjetër furnitor?
    story.1:
      say: V thuhet=say+PASSIVE | L2 se=that-clause | S2 klienti=client i=LINKER ri=new , | X2@aside-after-phrase një=INDEFINITE bankier=banker i=LINKER pasur=wealthy , | V2 e=OBJECT urren=hate | O2 pritjen=wait-noun>wait .
      clauses: 2=S
    story.2:
      say: V këmbëngul=insist+i | L2 që=that-clause:që | T2 nesër=tomorrow | V2 të=SUBJUNCTIVE jeni=be+you:ju | P2 këtu=here | T2b fiks=precisely:fiks në=at:në orën=oclock nëntë=nine .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V mbërrin=arrive | T njëzet=twenty minuta=minute me_vonesë=late>late-adv | L2 dhe=and | V2 hyn=enter | M2 me_ankth=nervously | P2 në=into një=INDEFINITE sallë_mbledhjesh=conference-room bosh=empty .
      clauses: 2=main
    story.4:
      say: X@question-particle-first(mos) mos=QUESTION | V e=OBJECT humbëm=lose+we+AORIST | O klientin=client | M për_shkakun=because-of tim=my>i ?
    story.5:
      say: S ai=he | V pritet=expect+PASSIVE | T në=at:në dhjetë=ten , | L2 por=but | V2 thashë=say+i+AORIST | O2 nëntë=nine , | L3 sepse=because | O3 ju=you:ju | V3@verb-after-clitics njoh=know-person+i>know | M3 mirë=well .
      clauses: 2=main 3=under-2
  questions:
    - Sa vonohet Mia? | Njëzet minuta. | Pesë minuta. | Një orë.
    - Pse nuk është aty klienti? | Mbledhja fillon më vonë. | Ka ikur tashmë. | Ka humbur trenin.

two-sides:
  title: Dy anë
  patterns:
    contrasting-facts:
      name: Të vësh përballë dy fakte
      shape: S V … , kurse / ndërsa S V …
      notes: whereas-with(kurse) linker-between-clauses parallel-halves
    despite-obstacles:
      name: Çfarë vlen pavarësisht pengesës
      shape:
        - pavarësisht M , S V
        - S V edhe nëse S V
      notes: despite-with(pavarësisht) preposition-takes-case(pavarësisht,ABLATIVE) even-if-with(edhe_nëse)
      forms:
        - shiu → pavarësisht shiut
        - pengesat → pavarësisht pengesave
  sentences:
    contrasting-facts.1:
      say: S Omari=omar | V është=be | C optimist=optimist , | L2 kurse=whereas@whereas-with(kurse) | S2 gruaja=wife e_tij=his | V2 [ është=be ] | C2 pesimiste=pessimist+FEMININE .
      clauses: 2=main
      also: S2 V C2 , L2 S V2 C
      not: kurse > gjatë / sesa / përveç @whereas-with(kurse)
    contrasting-facts.2:
      say: E [ mua=i+DATIVE ] | V më=i+DATIVE pëlqen=like | S@thing-after-experiencer arkitektura=architecture bashkëkohore=contemporary , | L2 kurse=whereas@whereas-with(kurse) | S2 vëllai=older-brother:vëlla [ im=my ] i=LINKER madh=big>older-brother | V2 preferon=prefer | O2 kështjellat=castle mesjetare=medieval .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 E V S
        - (S E V / S V E) , L2 S2 V2 O2
    contrasting-facts.3:
      say: S popullsia=population urbane=urban | V [ po=PROGRESSIVE ] rritet=grow , | L2 ndërsa=whereas:ndërsa@whereas-with(ndërsa) | S2 ajo=that>population@stand-in-word(ajo) rurale=rural | V2 [ po=PROGRESSIVE ] tkurret=shrink .
      clauses: 2=main
      also:
        - L2 S V , S2 V2
        - popullsia rurale po tkurret, ndërsa ajo urbane po rritet.
        - ndërsa popullsia rurale po tkurret, ajo urbane po rritet.
        - L2 (S V) , (S2 V2) / V S , L2 V2 S2
      not: ndërsa ajo > gjatë ajo / sesa ajo @whereas-with(ndërsa) / ndërsa ai @noun-gender(popullsi,FEMININE)
    contrasting-facts.4:
      say: S [ ti=you ] | V ke=have | O rrogë=salary fikse=fixed , | L2 kurse=whereas@whereas-with(kurse) | S2 të_ardhurat=income e_mia=my | V2 ndryshojnë=change-intransitive | T2 çdo=every muaj=month .
      clauses: 2=main
      also:
        - S V O , L2 (T2 S2) V2 / S2 V2 T2 , L2 S V O
        - S V O , L2 V2 T2 S2 / (T2 S2) V2 , L2 S V O
      not: kurse > sesa / sikur / përveç @whereas-with(kurse)
    contrasting-facts.5:
      say: S bufët=owl+PLURAL | T zakonisht=usually | V gjuajnë=hunt | Tb natën=night , | L2 kurse=whereas@whereas-with(kurse) | S2 shqiponjat=eagle+PLURAL | V2 [ gjuajnë=hunt ] | T2 ditën=daytime .
      clauses: 2=main
      also:
        - (T S V / S V T) Tb , L2 S2 V2 T2
        - S2 V T2 , L2 S T V2 Tb / S V Tb T , L2 S2 V2 T2
    despite-obstacles.1:
      say: M pavarësisht=despite@despite-with(pavarësisht) shiut=rain+ABLATIVE të=LINKER rrëmbyeshëm=heavy-intense , | S [ ajo=she ] | V [ e=OBJECT ] përfundoi=finish+AORIST | O maratonën=marathon e_saj=her të=LINKER parë=first .
      also: S V O , M / S , M , V O
      not: pavarësisht shiut > pavarësisht shiu / pavarësisht shiun @preposition-takes-case(pavarësisht,ABLATIVE) / megjithëse shiut @word-for-this-sense(pavarësisht,megjithëse)
    despite-obstacles.2:
      say: V do=FUTURE të=SUBJUNCTIVE vazhdoj=continue+i | Vb të=SUBJUNCTIVE shkruaj=write | L2 edhe_nëse=even-if@even-if-with(edhe_nëse) | S2 askush=nobody | V2 nuk=not e=OBJECT boton=publish | O2 romanin=novel tim=my .
      also:
        - V Vb L2 (O2 V2 S2 / V2 S2 O2) / L2 (S2 V2 O2 / O2 V2 S2 / V2 S2 O2) , V Vb
        - do të vazhdoj të shkruaj edhe nëse askush nuk boton romanin tim.
        - edhe nëse askush nuk boton romanin tim, do të vazhdoj të shkruaj.
      not: edhe_nëse askush nuk > edhe_nëse askush @negative-concord(askush) / me_gjithë askush nuk @even-if-with(edhe_nëse) / edhe_nëse askush mos @word-for-this-sense(nuk,mos)
    despite-obstacles.3:
      say: M pavarësisht=despite@despite-with(pavarësisht) pensionit=pension+ABLATIVE [ të_tij=his ] modest=modest-small , | S [ ai=he ] | V [ i=OBJECT ] ndihmon=help | T gjithmonë=always | Mb bujarisht=generously | O fqinjët=neighbor .
      also:
        - M , S (T V) (Mb O) / S (T V) (Mb O) , M / S , M , (T V) (Mb O) / M , S V O T Mb
        - M , T S V (Mb O) / S V O T Mb , M
      not: pensionit > pensioni / pensionin / pension @preposition-takes-case(pavarësisht,ABLATIVE)
    despite-obstacles.4:
      say: V duhet=must | Vb t'u=SUBJUNCTIVE+DATIVE bindeni=obey+you-plural | R rregullave=rule+DATIVE | L2 edhe_nëse=even-if@even-if-with(edhe_nëse) | V2 duken=seem+they | C2 absurde=absurd .
      also: L2 V2 C2 , (V-Vb R) / R V Vb L2 V2 C2 / R , L2 V2 C2 , V Vb
    despite-obstacles.5:
      say: M pavarësisht=despite@despite-with(pavarësisht) disa=several pengesave=setback+ABLATIVE , | V jemi=be+we | T ende=still | C optimistë=optimistic | Mb për=about përfundimin=outcome .
      also:
        - M , T V C Mb / (V T) C Mb , M
        - V C T Mb , M / M , V C T Mb
    story.1:
      say: S Nina=nina | V dëshiron=want:dëshiroj | Vb të=SUBJUNCTIVE shikojë=watch | O yjet=star , | L2 kurse=whereas | S2 Leo=leo | V2 dëshiron=want:dëshiroj | V2b të=SUBJUNCTIVE rrijë=stay | P2 pranë=next-to oxhakut=fireplace .
      clauses: 2=main
    story.2:
      say: V do=FUTURE të=SUBJUNCTIVE ngjitem=climb+i>go | P në=to>up kodër=hill | L2 edhe_nëse=even-if | V2 duhet=must | V2b të=SUBJUNCTIVE shkoj=go+i | M2 vetëm=alone .
    story.3:
      say: M pavarësisht=despite erës=wind së=LINKER akullt=icy , | S Leo=leo | R i=she+DATIVE>her | V mban=carry | O teleskopin=telescope | L2 dhe=and | V2 ankohet=complain>grumble | T2 vazhdimisht=constantly .
      clauses: 2=main
    story.4:
      say: P në=in>at majë=top , | S ai=he | V shikon=look | M me=with>through teleskop=telescope | L2 dhe=and | V2 mbetet_pa_frymë=gasp | M2 nga=from>in habia=amazement .
      clauses: 2=main
    story.5:
      say: T dy=two orë=hour më_vonë=later , | S Nina=nina | V do=want | M me_çdo_kusht=desperately | Vb të=SUBJUNCTIVE shkojë=go | P në=to shtëpi=home , | L2 kurse=whereas | S2 Leo=leo | V2 nuk=not>refuse pranon=accept>refuse | V2b të=SUBJUNCTIVE largohet=leave .
      clauses: 2=main
  questions:
    - Çfarë bën Leo gjatë ngjitjes? | Mban teleskopin. | Këndon një këngë. | Bën fotografi.
    - Kush dëshiron të shkojë në shtëpi në fund? | Nina. | Leo. | Të dy.
