imagining:
  title: Замишљање
  patterns:
    unreal-condition:
      name: Шта би било кад би било
      shape:
        - кад би S V , S би V
        - да S V , S би V
      notes: unreal-condition-with(кад_би) unreal-result-with(би) clitic-second
      forms:
        - бих, би, би, бисмо, бисте, би
        - имам → кад бих имао, да имам
    making-wishes:
      name: Изражавање жеље
      shape:
        - волео бих да V O
        - S би волела да S V
      notes: wish-with(волео_бих_да) verb-form-after(да,PRESENT) form-matches-speaker
      forms:
        - волео бих, волела бих, волели бисмо
  sentences:
    unreal-condition.1:
      say: L2 кад=if:кад@unreal-condition-with(кад_бих) | V2b бих=CONDITIONAL+i | V2 имала=have | O2 више=more времена=time , | V научила=learn | Vb бих=CONDITIONAL+i@unreal-result-with(бих) | O још=more:још>other један=one језик=language .
      also: (V Vb O / O Vb V) L2 V2b (V2 O2) / L2 V2b (V2 O2) , (V Vb O / O Vb V)
      not: научила бих > бих научила @clitic-second / научила @word-needed(бих) / научити бих @form-needed(PARTICIPLE)
    unreal-condition.2:
      say: O шта=what | Vb би=CONDITIONAL+you@unreal-result-with(би) | V радио=do | L2 да=if:да@unreal-condition-with(да) | V2 си=be+you | C2 милионер=millionaire ?
      also: L2 V2 C2 , O Vb V
      not: би радио > радио би @clitic-second / ћеш радио @unreal-result-with(би) / би радила @form-matches-listener
    unreal-condition.3:
      say: L2 кад=if:кад@unreal-condition-with(кад_би) | V2b би=CONDITIONAL | S2 наше=our плате=salary | V2 биле=be+PARTICIPLE | C2 веће=big+COMPARATIVE>high , | V купили=buy | Vb бисмо=CONDITIONAL+we | O већи=big+COMPARATIVE стан=apartment .
      also: (V Vb O / O Vb V) L2 V2b S2 V2 C2 / L2 V2b (S2 V2 C2) , (V Vb O / O Vb V)
      not: купили бисмо > бисмо купили @clitic-second / купили бих @verb-agrees / купимо бисмо @form-needed(PARTICIPLE)
    unreal-condition.4:
      say: S бициклисти=cyclist | Vb би=CONDITIONAL@unreal-result-with(би) | X се=REFLEXIVE | V осећали=feel:осећати_се | C безбедније=safe+COMPARATIVE | L2 да=if:да@unreal-condition-with(да) | S2 овај=this тунел=tunnel | V2 има=have | O2 боље=good+COMPARATIVE осветљење=lighting .
      also: (S Vb X (V C) / C Vb X (S V) / V Vb X S C) L2 S2 V2 O2 / L2 S2 V2 O2 , (S Vb X (V C) / C Vb X (S V)) / S Vb X , L2 S2 V2 O2 , (V C)
    unreal-condition.5:
      say: L2 кад=if:кад@unreal-condition-with(кад_би) | V2b би=CONDITIONAL | S2 пчеле=bee | V2 нестале=disappear , | S многе=many:многи биљне=plant:биљни врсте=species | Vb не=not би=CONDITIONAL | V преживеле=survive .
      also:
        - L2 V2b (S2 V2) , (S Vb-V) / S Vb V L2 V2b (S2 V2)
        - L2 V2b (S2 V2) , Vb S V / S , L2 V2b (S2 V2) , Vb V
    making-wishes.1:
      say: V волео=like>wish@wish-with(волео_бих_да) | Vb бих=CONDITIONAL+i | L2 да=that-clause | T2 ујутру=in+morning | V2 имам=have+i | O2 више=more енергије=energy .
      clauses: 2=O
      also: V Vb L2 (V2 O2 T2) / T2 Vb V L2 V2 O2 / V Vb T2 L2 V2 O2
      not: волео бих > бих волео @clitic-second / волим бих @form-needed(PARTICIPLE) / волела бих @form-matches-speaker
    making-wishes.2:
      say: V волела=like>wish@wish-with(волела_бих_да) | Vb бих=CONDITIONAL+i | L2 да=that-clause | S2 [ моја=my ] цимерка=roommate:цимерка | V2 не=not хрче=snore | M2 тако=so-degree гласно=loudly .
      clauses: 2=O
      also: V Vb L2 S2 M2 V2
      not: не хрче > не хркала / не хркати @verb-form-after(да,PRESENT) / хрче не @negation-before-verb
    making-wishes.3:
      say: S Сара=sara | Vb би=CONDITIONAL | V волела=like>wish@wish-with(волела_би_да) | L2 да=that-clause | V2 је=be | S2 њен=her распоред=schedule у=in болници=hospital | C2 флексибилнији=flexible+COMPARATIVE .
      clauses: 2=O
      also:
        - (S Vb V / V Vb S) L2 V2 (S2 C2)
        - Сара би волела да је у болници њен распоред флексибилнији.
    making-wishes.4:
      say: V волели=like>wish@wish-with(волели_бисмо_да) | Vb бисмо=CONDITIONAL+we | L2 да=that-clause | V2 [ можеш=can+you | L2b да=LINKER ] | V2b видиш=see | O2 ову=this дугу=rainbow | M2 с=with нама=we .
      clauses: 2=O
      also:
        - V Vb L2 V2 L2b (V2b O2 M2)
        - волели бисмо да можеш с нама да видиш ову дугу.
        - волели бисмо да с нама можеш да видиш ову дугу.
        - волели бисмо да ову дугу можеш да видиш с нама.
      not: волели бисмо да > волели бисмо то @that-clause-with(да) / бисмо волели да @clitic-second / волели бих да @verb-agrees
    making-wishes.5:
      say: X да=QUESTION | Xb ли=QUESTION | T икада=ever | V пожелите=wish+you:ви@wish-with(пожелети_да) | L2 да=that-clause | V2 живите=live+you:ви | P2 у=in мирном=quiet:миран предграђу=suburb ?
      clauses: 2=O
      also: (V Xb T / X Xb (V T)) L2 (V2 P2) ~X
    story.1:
      say: M уморан=tired и=and потиштен=gloomy , | S Том=tom | V љушти=peel | O кромпир=potato | P у=in својој=his:свој врелој=hot кухињи=kitchen .
    story.2:
      say: V волео=like>wish | Vb бих=CONDITIONAL+i | L2 да=that-clause | M2 уместо=instead-of ресторана=restaurant | V2 имам=have+i | O2 јахту=yacht .
      clauses: 2=O
    story.3:
      say: L2 да=if:да | V2 имаш=have+you | O2 јахту=yacht , | O шта=what | Vb би=CONDITIONAL+you | V радио=do | T по=for-duration:по цео=whole>all дан=day ?
    story.4:
      say: V отпловио=sail | Vb бих=CONDITIONAL+i | P на=to:на неко=some острво=island | L2 и=and | V2 кувао=cook | O2 рибљи=fish:рибљи паприкаш=stew | R2 за=for мештане=villager .
      clauses: 2=main
    story.5:
      say: X честитам=congratulations , | T управо=just | Vb си=AUXILIARY+you | V отворио=open | O још=more:још>other један=one ресторан=restaurant !
  questions:
    - Шта Том ради док машта? | Љушти кромпир. | Пере судове. | Пече хлеб.
    - Шта би Том радио на острву? | Кувао би за људе. | Спавао би на плажи. | Градио би кућу.

regrets:
  title: Кајање
  patterns:
    unreal-past:
      name: Да је у прошлости било другачије
      shape:
        - да је S V , S би V
        - да S није V , S би V
      notes: unreal-past-with(да) unreal-result-with(би) clitic-second
      forms:
        - кренула сам → да сам кренула
        - стигла сам → стигла бих
    past-mistakes:
      name: Шта је требало урадити
      shape:
        - требало је да Vb O
        - није требало да Vb O
      notes: should-have-with(требало_је) word-never-changes(требало_је) verb-form-after(да,PRESENT)
      forms:
        - требало је да питам, требало је да питате
  sentences:
    unreal-past.1:
      say: L2 да=if:да@unreal-past-with(да) | V2b сам=AUXILIARY+i | V2 кренула=leave:кренути | T2 раније=early+COMPARATIVE , | V стигла=catch-transport | Vb бих=CONDITIONAL+i | O на=on воз=train .
      also: L2 V2b (V2 T2) , (V Vb O / O Vb V) / (V Vb O / O Vb V) L2 V2b (V2 T2)
      not: да сам кренула > да бих кренула @verb-form-after(да,PAST) / да кренула сам @clitic-second / да кренула @word-needed(сам)
    unreal-past.2:
      say: L2 да=if:да@unreal-past-with(да) | V2b си=AUXILIARY+you | V2 пратио=follow | O2 рецепт=recipe , | S палачинке=pancake | Vb не=not би=CONDITIONAL | V загореле=burn-intransitive .
      also: L2 V2b (V2 O2) , (S Vb V / Vb (S V)) / (S Vb V / Vb (S V)) L2 V2b (V2 O2)
      not: не би > би не @word-before-word(не,би) / неће / нису @unreal-result-with(би)
    unreal-past.3:
      say: V стигли=arrive | Vb бисмо=CONDITIONAL+we | T раније=earlier>soon | L2 да=if:да@unreal-past-with(да) | V2b смо=AUXILIARY+we | V2 изабрали=choose | O2 други=other пут=route .
      also: (V Vb T / T Vb V) L2 V2b (V2 O2) / L2 V2b (V2 O2) , (V Vb T / T Vb V)
    unreal-past.4:
      say: L2 да=if:да@unreal-past-with(да) | S2 хеликоптер=helicopter | V2b није=not+AUXILIARY | V2 дошао=come , | S морнари=sailor | Vb би=CONDITIONAL | X се=REFLEXIVE | V удавили=drown .
      also:
        - L2 (S2 V2b-V2) , (S Vb X V / V Vb X S) / S Vb X V L2 (S2 V2b-V2) / L2 V2b S2 V2 , S Vb X V
        - V Vb X S L2 (S2 V2b-V2) / S Vb X V L2 V2b S2 V2 / S Vb X , L2 (S2 V2b-V2) , V
      not: би се удавили > се би удавили @clitic-cluster / ће се удавили @unreal-result-with(би) / би се удавити @form-needed(PARTICIPLE)
    unreal-past.5:
      say: X да=QUESTION | Xb ли=QUESTION | Vb би=CONDITIONAL+she | V дала_отказ=resign | L2 да=if:да@unreal-past-with(да) | O2 ју=she+ACCUSATIVE | V2b је=AUXILIARY | S2 послодавац=employer | M2 више=more | V2 плаћао=pay:плаћати ?
      also: (X Xb Vb / Vb Xb) V L2 O2 V2b S2 (M2 V2) / L2 O2 V2b S2 (M2 V2) , (X Xb Vb / Vb Xb) V ~X
    past-mistakes.1:
      say: Vc@helper-before-verb требало=should@should-have-with(требало_је) | Vb је=AUXILIARY | L да=LINKER | M пажљивије=carefully+COMPARATIVE | V прочитам=read:прочитати+i | O уговор=contract .
      also: Vc Vb L (M V O) / Vc Vb M L V O / O Vb Vc (M L) V / M Vb Vc L V O / Vc Vb O (M L) V / Vc Vb O L V M / O Vb Vc L V M
      not: требало је да > требало сам да @word-never-changes(требало_је) / је требало да @clitic-second / требало је @word-needed(да)
    past-mistakes.2:
      say: V требало=should@should-have-with(требало_је) | Vb је=AUXILIARY | L да=LINKER | X се=REFLEXIVE | Vc посаветујете=consult+you:ви | M с=with лекаром=doctor | T пре=before узимања=take-medicine+VERBAL_NOUN овог=this лека=medication .
      also:
        - V Vb L X T Vc M / T V Vb L X Vc M / V Vb T L X Vc M / T Vb V L X Vc M
        - V Vb L X (Vc M T) / M Vb V L X Vc T
      not: се посаветујете > посаветујете се @clitic-cluster / се посаветовали @verb-form-after(да,PRESENT) / се посаветујеш @form-matches-listener
    past-mistakes.3:
      say: Vb није=not+AUXILIARY | V требало=should@should-have-with(није_требало) | L да=LINKER | Vc потрошимо=spend+we | O сву=all уштеђевину=savings | M на=on намештај=furniture .
      also: Vb V L (Vc O M) / Vb V O L Vc M / O Vb V L Vc M / M Vb V L Vc O
      not: није требало > нисмо требало @word-never-changes(није_требало) / не требало / не је требало @past-negation-with(није)
    past-mistakes.4:
      say: S произвођач=manufacturer | Vb је=AUXILIARY | V требало=should@should-have-with(требало_је) | L да=LINKER | Vc упозори=warn | O купце=customer:купац | M на=on>about неисправне=faulty каблове=cable .
      also: (S Vb V L / V Vb L S / V Vb S L) (Vc O M) / S Vb V O L Vc M / S Vb O V L Vc M / M Vb S V L Vc O / O Vb S V L Vc M
    past-mistakes.5:
      say: X да=QUESTION | Xb ли=QUESTION | Vb је=AUXILIARY | Vc@verb-after-clitics требало=should@should-have-with(требало_је) | L да=LINKER | M мирније=calmly+COMPARATIVE | V реагујем=respond+i | O на=on>to њену=her критику=criticism ?
      also: (X Xb Vb Vc / Vb Xb Vc / Vc Vb) (L (M V O) / M L V O / O L (M V)) / (X Xb Vb / Vb Xb) O Vc L (M V) ~X ~Xb
    story.1:
      say: S господин_Силва=mr-silva | X се=REFLEXIVE | V враћа=return:враћати_се | P с=from:са дугог=long пута=trip | L2 и=and | V2 затиче=find:затицати | O2 башту=garden | C2 пуну=full корова=weed .
      clauses: 2=main
    story.2:
      say: X жао_ми_је=sorry:жао_ми_је , | Vb није=not+AUXILIARY | V требало=should | Vc да=LINKER запустим=neglect+i | O вашу=your:ваш башту=garden .
    story.3:
      say: T онда=then | P иза=behind живе_ограде=hedge | V откривају=discover:откривати+they | O огромну=enormous бундеву=pumpkin .
    story.4:
      say: L2 да=if:да | V2b сам=AUXILIARY+i | V2 био=be+PAST | P2 овде=here , | V уклонио=remove | Vb бих=CONDITIONAL+i | O ову=this биљку=plant | M заједно=together с=with коровом=weed .
    story.5:
      say: S бундева=pumpkin | V осваја=win:освајати | O награду=prize , | L2 а=and:а | S2 Омар=omar | O2 себе=self | T2 сада=now | M2 поносно=proudly | V2 назива=call-name:називати | C2 баштованом=gardener .
      clauses: 2=main
  questions:
    - Где расте бундева? | Иза живе ограде. | Поред капије. | Испод клупе.
    - Зашто је бундева преживела? | Омар је запустио башту. | Омар ју је сваки дан заливао. | Господин Силва ју је покрио.

getting-things-done:
  title: Обављање послова
  patterns:
    having-things-done:
      name: Када посао поверите другоме
      shape:
        - S је дао O на M
        - S је дао да се V O
      notes: have-done-with(дати) verb-form-after(да,PRESENT)
      forms:
        - поправити → дати на поправку
        - одштампати → дати да се одштампа
    making-and-letting:
      name: Натерати или пустити некога
      shape:
        - S O је натерао да V
        - S R дозвољава да V
      notes: causative-with(натерати) permission-with(дозволити) verb-takes-case(дозволити,DATIVE)
  sentences:
    having-things-done.1:
      say: V дао=give@have-done-with(дати) | Vb сам=AUXILIARY+i | O лаптоп=laptop | M на=on поправку=repair-noun>repair | P у=in радњи=store:радња близу=near пијаце=market .
      also:
        - V Vb M O P / O Vb V M P / P Vb V O M / P V Vb O M / V Vb O P M
        - V Vb P O M / P Vb O V M
      not: на поправку > на поправка / на поправком @preposition-takes-case(на,ACCUSATIVE) / на поправио @fixed-expression(дати_на_поправку)
    having-things-done.2:
      say: T следеће=next недеље=week | Vb ћемо=FUTURE+we | V дати=give@have-done-with(дати) | L да=LINKER | X се=PASSIVE | Vc окречи=paint | O плафон=ceiling у=in кухињи=kitchen .
      also:
        - T Vb V L X O Vc / O Vb (T V) L X Vc / O Vb V L X Vc T / T Vb (V O) L X Vc
        - следеће ћемо недеље дати да се окречи плафон у кухињи.
        - следеће недеље ћемо дати да се у кухињи окречи плафон.
    having-things-done.3:
      say: P где=where | V могу=can+i | Vb да=LINKER дам=give@have-done-with(дати) | O диплому=diploma | M на=on превод=translate:превод | Mb на=on>into енглески=english ?
      also:
        - P V O Vb M Mb / P V Vb M Mb O
        - P O V Vb M Mb
        - где могу да диплому дам на превод на енглески?
    having-things-done.4:
      say: V требало=should | Vb би=CONDITIONAL | L да=LINKER | T пре=before зиме=winter | Vc дате=give+you:ви@have-done-with(дати) | Lb да=LINKER | X се=PASSIVE | Vd очисти=clean-verb | O димњак=chimney .
      also: (V Vb (L T) / T Vb V L / T V Vb L) Vc (Lb X (Vd O) / O Lb X Vd) / V Vb L Vc (Lb X (Vd O) / O Lb X Vd) T
      not: се очисти > очисти се @clitic-cluster / се очишћен / се очистио @verb-form-after(да,PRESENT)
    having-things-done.5:
      say: S госпођа_Новак=ms-novak | Vb је=AUXILIARY | V дала=give@have-done-with(дати) | L да=LINKER | X се=PASSIVE | Vc одштампају=print | O нове=new брошуре=brochure | M за=for конференцију=conference .
      also:
        - S (Vb V) L X (Vc-O M) / S Vb M V L X Vc O / M Vb S V L X Vc O / S Vb V L X O Vc M
        - S (Vb V) O L X Vc M / S (Vb V) O M L X Vc / S Vb O M V L X Vc / S Vb V L X O M Vc
      not: дала да > имала да @have-done-with(дати) / дала @word-needed(да) / дао да @verb-agrees-gender
    making-and-letting.1:
      say: S клијент=client | O нас=we+ACCUSATIVE | Vb је=AUXILIARY | V натерао=make:натерати@causative-with(натерати) | L да=LINKER | T три=three пута=time-occasion | Vc променимо=change+we | Ob дизајн=design .
      also:
        - S O Vb V L (T Vc Ob) / S O Vb T V L Vc Ob / T O Vb S V L Vc Ob
        - S O Vb V T L Vc Ob / V O Vb S L (T Vc Ob)
      not: нас је натерао > нам је натерао @verb-takes-case(натерати,ACCUSATIVE) / нас је направио @causative-with(натерати) / нас натерао @word-needed(је)
    making-and-letting.2:
      say: S [ моја=my ] газдарица=landlady | R ми=i+DATIVE | V дозвољава=let:дозвољавати@permission-with(дозвољавати) | L да=LINKER | Vb држим=keep-store+i | O бицикл=bicycle | P у=in подруму=cellar .
      also:
        - (S R V / V R S) L (Vb O P)
        - O R S V L Vb P / P R S V L Vb O
      not: ми дозвољава да > ме дозвољава да @verb-takes-case(дозвољавати,DATIVE) / ми дозвољава @word-needed(да) / ми дозвољавам да @verb-agrees
    making-and-letting.3:
      say: S ова=this мелодија=melody | O ме=i+ACCUSATIVE | T увек=always | V наведе=make:навести@causative-with(навести) | Vb да=LINKER помислим=think:помислити | M на=on>about [ своју=my:свој ] жену=wife .
      also:
        - (S T O V / T O S V / S O V T / T O V S) Vb M
        - ова ме мелодија увек наведе да помислим на своју жену.
    making-and-letting.4:
      say: X [ молим_те=please ] , | V не=not дозволи=let+IMPERATIVE@permission-with(дозволити) | R [ свом=your:свој ] псу=dog+DATIVE | Vb да=LINKER грицка=chew | O тепих=rug .
      also: V R Vb O , X / V , X , R Vb O / V R , X , Vb O / X , R V Vb O
      not: да грицка > грицка @word-needed(да) / да грицкао @verb-form-after(да,PRESENT) / да грицкаш @verb-agrees
    making-and-letting.5:
      say: S Сара=sara и=and Омар=omar | Vb су=AUXILIARY | T јуче=yesterday | V дозволили=let@permission-with(дозволити) | R ћерки=daughter+DATIVE | Vc да=LINKER украси=decorate | O торту=cake .
      also:
        - (S Vb (T V R) / T Vb S (V R) / S T Vb (V R) / S V Vb (T R)) Vc O / S Vb V R Vc O T
        - Омар и Сара су јуче дозволили ћерки да украси торту.
        - T S Vb V R Vc O / R Vb (S T) V Vc O
        - јуче су Омар и Сара дозволили ћерки да украси торту.
        - Омар и Сара су јуче ћерки дозволили да украси торту.
    story.1:
      say: S Омар=omar | V даје=give:давати>clean-verb | O своје=his:свој једино=only-adj одело=suit | M на=on чишћење=clean-verb:чишћење | Mb због=because-of>for школског=school:школски концерта=concert .
    story.2:
      say: T пре=before поласка=leave:полазак | V пушта=let:пуштати+he | O ћерку=daughter | L да=LINKER | E му=he+DATIVE>his | P у=in крилу=lap | Vb једе=eat | Ob трешње=cherry .
    story.3:
      say: P на=on његовом=his сакоу=jacket | V@verb-before-new-subject појављује=appear:појављивати_се | X се=REFLEXIVE | S@new-subject-last црвена=red флека=stain , | L2 а=and:а | S2 Сара=sara | O2 га=he | V2 тера=make:терати | V2b да=LINKER стоји=stand | M2 мирно=still-motionless .
      clauses: 2=main
    story.4:
      say: S она=she | M смирено=calmly:смирено | V качи=pin-verb:качити | O лалу=tulip | P преко=over:преко флеке=stain .
    story.5:
      say: P на=on концерту=concert | S његове=his колеге=colleague | V кажу=say:казати | L2 да=that-clause | T2 никада=never | V2b није=not+AUXILIARY+he | V2 изгледао=look-seem | C2 тако=so-degree елегантно=elegant .
      clauses: 2=O
  questions:
    - Од чега је флека? | Од трешања. | Од супе од парадајза. | Од црвене боје.
    - Како Сара решава проблем? | Сакрива флеку. | Пере сако. | Позајмљује одело.

cause-and-effect:
  title: Узрок и последица
  patterns:
    degree-and-result:
      name: Толико да има последице
      shape:
        - S V толико C да S V
      notes: degree-result-with(толико) fixed-pair(толико,да) clitic-second
    growing-together:
      name: Две ствари које се мењају упоредо
      shape: што M V , то M V
      notes: the-more-with(што,то) form-needed(COMPARATIVE) clitic-second
      forms:
        - много → више
        - мало → мање
        - дуго → дуже
  sentences:
    degree-and-result.1:
      say: S супа=soup | Vb је=AUXILIARY | V била=be+PAST | C толико=so-degree:толико@degree-result-with(толико) слана=salty | L2 да=that-clause | S2 нико=nobody | V2b није=not+AUXILIARY | V2 могао=can | L2b да=LINKER | O2 је=it:она+ACCUSATIVE | V2c једе=eat .
      also:
        - (S Vb (V C) / C Vb V S / V Vb (S C)) L2 (S2 V2b V2 / V2b (S2 V2)) L2b O2 V2c
        - толико је супа била слана да нико није могао да је једе.
        - супа је толико била слана да нико није могао да је једе.
        - толико је слана била супа да нико није могао да је једе.
        - S Vb V C L2 O2 S2 V2b V2 L2b V2c
      not: слана да > слана што / слана него @fixed-pair(толико,да) / слан да @adjective-agrees
    degree-and-result.2:
      say: S магла=fog | Vb је=AUXILIARY | V била=be+PAST | C толико=so-degree:толико@degree-result-with(толико) густа=dense | L2 да=that-clause | V2b нисмо=not+AUXILIARY+we | V2 могли=can | V2c да=LINKER видимо=see | O2 мост=bridge .
      also:
        - (S Vb (V C) / C Vb V S / V Vb (S C)) L2 (V2b V2 (V2c O2) / O2 V2b V2 V2c)
        - толико је магла била густа да нисмо могли да видимо мост.
        - магла је толико била густа да нисмо могли да видимо мост.
        - толико је густа била магла да нисмо могли да видимо мост.
      not: толико густа > толики густа @word-never-changes(толико) / колико густа @degree-result-with(толико) / толико густ @adjective-agrees
    degree-and-result.3:
      say: V говорила=speak | Vb је=AUXILIARY+she | M тако=so-degree@degree-result-with(тако) самоуверено=confidently | L2 да=that-clause | V2b су=AUXILIARY | S2 инвеститори=investor | V2 поверовали=believe:поверовати | O2 у=in сваку=every реч=word .
      also:
        - (M Vb V / V Vb M) L2 V2b (S2 V2 O2)
        - тако је самоуверено говорила да су инвеститори поверовали у сваку реч.
      not: да су инвеститори > да инвеститори су @clitic-second / су инвеститори @word-needed(да) / него су инвеститори @fixed-pair(тако,да)
    degree-and-result.4:
      say: S дан=day | Vb је=AUXILIARY | V био=be+PAST | C толико=so-degree:толико>such@degree-result-with(толико) напоран=exhausting | L2 да=that-clause | V2b сам=AUXILIARY+i | V2 заспала=fall-asleep | T2 за=at:за вечером=dinner .
      also:
        - (S Vb (V C) / V Vb C S / C Vb V S) L2 V2b (V2 T2)
        - толико је дан био напоран да сам заспала за вечером.
        - толико је напоран био дан да сам заспала за вечером.
        - дан је толико био напоран да сам заспала за вечером.
    degree-and-result.5:
      say: V било=be+PAST>exist | Vb је=AUXILIARY | S@existing-thing-after-verb толико=so-degree:толико@degree-result-with(толико) [ много=many ] кандидата=candidate | L2 да=that-clause | V2b су=AUXILIARY | S2 разговори=job-interview:разговор | V2 трајали=last-verb | T2 целу=whole>all недељу=week .
      also:
        - (V Vb S / S Vb V) L2 V2b (S2 V2 T2)
        - толико је било кандидата да су разговори трајали целу недељу.
        - кандидата је било толико много да су разговори трајали целу недељу.
        - толико је много кандидата било да су разговори трајали целу недељу.
    growing-together.1:
      say: L2 што=as:што@the-more-with(што,то) | M2@comparison-first више=more | V2 вежбам=practice-verb+i , | L@correlative-opens-main(то) [ то=thus:то ] | M@comparison-first самоувереније=confidently+COMPARATIVE | V говорим=speak+i .
      also: (M V) L2 M2 V2 / L2 M2 V2 , L V M
      not: што више > што много @form-needed(COMPARATIVE) / више што @word-before-word(што,више) / шта више @the-more-with(што,то)
    growing-together.2:
      say: L2 што=as:што@the-more-with(што,то) | V2 је=be | S2 кредит=loan | C2 већи=big+COMPARATIVE , | L@correlative-opens-main(то) то=thus:то | V су=be | S месечне=monthly рате=payment:рата | C веће=big+COMPARATIVE>high .
      also: L2 V2 (S2 C2) , (L V (S C) / S V C / C V S) / (S V C / C V S) L2 V2 (S2 C2) / L2 C2 S2 , L C S ~L ~V ~V2
      not: је кредит већи > је кредит велики @form-needed(COMPARATIVE) / кредит већи је @clitic-second / је кредит већа @adjective-agrees
    growing-together.3:
      say: L2 што=as:што@the-more-with(што,то) | M2@comparison-first више=more | V2 трљате=rub+you:ви | O2 очи=eye+PLURAL , | L@correlative-opens-main(то) то=thus:то | Vb ће=FUTURE+they | O вас=you:ви+ACCUSATIVE | M више=more | V сврбети=itch+INFINITIVE .
      also: L2 M2 (V2 O2) , (L Vb O (V M) / M Vb O V / L Vb (M V) / M Vb V) / M Vb O V L2 M2 V2 O2 / L2 M2 V2 , L Vb O O2 M V / O2 Vb O (M V) L2 M2 V2 ~L ~O
    growing-together.4:
      say: L2 што=as:што@the-more-with(што,то) | O2@comparison-first мање=less пластике=plastic | V2 користимо=use+we , | L@correlative-opens-main(то) [ то=thus:то ] | M@comparison-first мање=less | V штетимо=harm-verb+we | O животној_средини=environment+DATIVE .
      also:
        - што мање користимо пластике, то мање штетимо животној средини.
        - L2 O2 V2 , L (M (V O) / O M V / V M O) / M V O L2 O2 V2
    growing-together.5:
      say: L2 што=as:што@the-more-with(што,то) | V2b је=AUXILIARY | S2 суша=drought | T2 дуже=long-time+COMPARATIVE | V2 трајала=last-verb , | L@correlative-opens-main(то) то=thus:то | Vb је=AUXILIARY | S пшеница=wheat | V постајала=become:постајати | C скупља=expensive+COMPARATIVE .
      also:
        - L2 V2b (S2 (T2 V2) / T2 V2 S2 / T2 S2 V2) , (L Vb (S V C / C V S / S C V) / S Vb V C / C Vb V S) / S Vb V C L2 V2b S2 (T2 V2) ~L
        - L2 V2b (S2 T2 V2) , L Vb V (S C)
      not: дуже > дуго / најдуже / више дуго @form-needed(COMPARATIVE)
    story.1:
      say: S мачка=cat господина_Силве=mr-silva | V пење=climb:пењати_се | X се=REFLEXIVE | M тако=so-degree високо=high-adv | P на=on>up бор=pine-tree | L2 да=that-clause | S2 нико=nobody | V2 не=not може=can | L2b да=LINKER | O2 је=it:она+ACCUSATIVE | V2b дохвати=reach:дохватити .
    story.2:
      say: L2 што=as:што | S2 комшије=neighbor | M2 гласније=loudly+COMPARATIVE | V2 вичу=shout , | L@correlative-opens-main(то) то=thus:то | S она=it:она | M даље=far+COMPARATIVE | V пузи=crawl:пузити | P по=along:по грани=branch .
    story.3:
      say: S Лео=leo | X се=REFLEXIVE | V попне=climb | P на=on дрво=tree , | L2 али=but | X2 се=REFLEXIVE | M2 толико=so-degree:толико | V2 уплаши=scared:уплашити_се | L3 да=that-clause | V3 не=not може=can | L3b да=LINKER | X3 се=REFLEXIVE | V3b помери=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S мачка=cat | V зевне=yawn:зевнути , | V2 пређе=step-verb:прећи | P2 преко=over:преко њега=he | L3 и=and | V3 сиђе=descend | M3 на=on>for вечеру=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S господин_Силва=mr-silva | V доноси=bring:доносити | O мердевине=ladder | L2 и=and | V2 обећава=promise:обећавати | L3 да=that-clause | V3b неће=not+FUTURE | V3 рећи=tell | R3 ниједном=none:ниједан>any новинару=journalist .
      clauses: 2=main 3=O2
  questions:
    - Зашто Лео престаје да се креће? | Уплашио се. | Повредио се. | Закачио му се капут.
    - Коме на крају требају мердевине? | Леу. | Мачки. | Комшијском детету.

in-what-order:
  title: Којим редом
  patterns:
    earlier-past:
      name: Шта се десило још раније
      shape:
        - кад је S V , S је већ V
        - S је V да је V
      notes: earlier-past-with(већ) perfective-for-whole
      forms:
        - поправили смо → већ смо поправили, већ смо били поправили
    time-limits:
      name: Када нешто почиње и докле траје
      shape:
        - чим S V , S V
        - V O док S не V
      notes: as-soon-as-with(чим) until-with(док_не) empty-negative(док)
  sentences:
    earlier-past.1:
      say: L2 кад=when-link | V2b сам=AUXILIARY+i | V2 стигао=reach | P2 до=to:до амбасаде=embassy , | T већ=already@earlier-past-with(већ) | Vb је=AUXILIARY+it:она | V била=be+PAST | C затворена=closed>close .
      also: L2 V2b V2 P2 , V Vb T C / (T Vb V C / V Vb T C) L2 V2b V2 P2
      not: већ је била затворена > је већ била затворена @clitic-second / већ је био затворен @verb-agrees-gender / већ била затворена @word-needed(је)
    earlier-past.2:
      say: S Мија=mia | Vb је=AUXILIARY | V схватила=realize | L2 да=that-clause | V2b је=AUXILIARY+she | V2 погрешно=misunderstand+PART разумела=misunderstand@reported-tense-stays | O2 клијентово=client+POSSESSIVE питање=question .
      clauses: 2=O
      also:
        - (S Vb V / V Vb S) L2 V2b (V2 O2)
        - Мија је схватила да је клијентово питање разумела погрешно.
        - Мија је схватила да је разумела клијентово питање погрешно.
      not: разумела > разумео @verb-agrees-gender / разумети @form-needed(PAST) / имала разумела @word-not-needed(имала)
    earlier-past.3:
      say: L2 кад=when-link | V2b је=AUXILIARY | S2 водоинсталатер=plumber | V2 стигао=arrive , | T већ=already@earlier-past-with(већ) | Vb смо=AUXILIARY+we | V [ били=PAST_PERFECT ] зауставили=stop:зауставити>fix | O цурење=leak-noun .
      also:
        - L2 V2b (S2 V2) , (T Vb V O / O Vb T V) / (T Vb V O / O Vb T V) L2 V2b (S2 V2)
        - кад је водоинсталатер стигао, зауставили смо већ цурење.
      not: већ смо били > смо већ били @clitic-second / већ смо имали @auxiliary-forms-tense(бити,PAST_PERFECT) / већ били @word-needed(смо)
    earlier-past.4:
      say: X да=QUESTION | Xb ли=QUESTION | Vb си=AUXILIARY+you | T икада=ever | V користила=use | O микроскоп=microscope | L2 пре_него_што=before@before-with(пре_него_што) | V2b си=AUXILIARY+you | V2 почела=start | V2c да=LINKER студираш=study | O2 биологију=biology ?
      also:
        - X Xb Vb V T O L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , X Xb Vb (T V) O / X Xb Vb T L2 V2b V2 V2c O2 V O / X Xb Vb L2 V2b V2 V2c O2 T V O
        - X Xb Vb (T O) V L2 V2b V2 V2c O2 / X Xb Vb V O T L2 V2b V2 V2c O2
    earlier-past.5:
      say: S путници=passenger | Vb су=AUXILIARY | V били=be+PAST | C бесни=furious | L2 јер=because | V2b су=AUXILIARY | S2 њихове=their ствари=belongings | V2 нестале=vanish@perfective-for-whole .
      also: (S Vb (V C) / C Vb V S / V Vb C S) L2 V2b (S2 V2)
    time-limits.1:
      say: V позваћу=call:позвати+FUTURE+i | O те=you+ACCUSATIVE | L2 чим=as-soon-as@as-soon-as-with(чим) | X2 се=REFLEXIVE | S2 семинар=seminar | V2 заврши=end-verb .
      also: V O L2 X2 V2 S2 / L2 X2 (S2 V2) , V O
      not: заврши > завршиће / завршити / завршио @verb-form-after(чим,PRESENT)
    time-limits.2:
      say: M лагано=gently | V мешај=stir+IMPERATIVE | O смесу=mixture | L2 док=until@until-with(док_не) | V2 не=until+PART@empty-negative(док) постане=become | C2 глатка=smooth .
      also: (M V O) L2 V2 C2 / L2 V2 C2 , (M V O)
      not: док не постане > док постане @empty-negative(док) / до не постане @word-for-this-sense(док,до) / док не постаће @verb-form-after(док_не,PRESENT)
    time-limits.3:
      say: L2 чим=as-soon-as@as-soon-as-with(чим) | X2 се=REFLEXIVE | S2 диригенткиња=conductor:диригенткиња | V2 појавила=appear , | S публика=audience | Vb је=AUXILIARY | V почела=begin | Vc да=LINKER аплаудира=clap .
      also:
        - L2 X2 V2 S2 , S Vb V Vc / S Vb V Vc L2 X2 (S2 V2) / S Vb , L2 X2 (S2 V2) , V Vc
        - L2 X2 (S2 V2) , V Vb S Vc
    time-limits.4:
      say: V не=not можемо=can+we | Vb да=LINKER почнемо=start | O пројекат=project | L2 док=until@until-with(док_не) | V2 не=until+PART@empty-negative(док) примимо=receive:примити+we | O2 уплату=payment .
      also: (V (Vb O) / O V Vb) L2 (V2 O2) / L2 (V2 O2) , (V-Vb O)
    time-limits.5:
      say: S пешаци=pedestrian | Vb су=AUXILIARY | M стрпљиво=patiently | V чекали=wait | L2 док=until@until-with(док_не) | X2 се=REFLEXIVE | P2 на=on семафору=traffic-light | V2b није=not+AUXILIARY@empty-negative(док) | V2 упалило=appear:упалити_се>become | S2@new-subject-last зелено=green .
      also: (S Vb (M V) / M Vb (S V)) L2 X2 (P2 V2b-V2 S2)
      not: није упалило > не упалило @past-negation-with(није) / није упалила @verb-agrees-gender / није упалити @form-needed(PAST)
    story.1:
      say: S Нина=nina | Vb је=AUXILIARY | V радила=work | M на=on дипломском_раду=thesis | L2 све_док=until:све_док_не | E2 јој=she+DATIVE>her | X2 се=REFLEXIVE | S2 лаптоп=laptop | T2 у=at:у зору=dawn | M2 изненада=suddenly | V2b није=not+AUXILIARY | V2 покварио=break-down .
    story.2:
      say: T никада=never | Vb није=not+AUXILIARY+she | V направила=make | O резервну_копију=backup , | L2 па=so | V2b је=AUXILIARY+she | M2 у=in сузама=tear | V2 позвала=call:позвати | O2 Тома=tom .
      clauses: 2=main
    story.3:
      say: L2 чим=as-soon-as | V2b је=AUXILIARY+he | V2 чуо=hear | O2 вест=news , | V донео=bring | R јој=she+DATIVE | Vb је=AUXILIARY+he | O одштампан=print примерак=copy .
    story.4:
      say: V заборавила=forget | Vb је=AUXILIARY+she | L2 да=that-clause | R2 му=he+DATIVE | V2b је=AUXILIARY+she | T2 у=in недељу=sunday | V2 послала=send | O2 радну_верзију=draft .
      clauses: 2=O
    story.5:
      say: O ништа=nothing | Vb нисам=not+AUXILIARY+i | V разумео=understand , | L2 али=but | O2 је=it:она+ACCUSATIVE | M2 поносно=proudly | V2 показујем=show:показивати+i | R2 сваком=every госту=guest>customer !
      clauses: 2=main
  questions:
    - Шта је Нина заборавила? | Да Том има радну верзију. | Своју лозинку. | Датум испита.
    - Шта Том ради с њеним дипломским радом? | Показује га гостима. | Исправља грешке у њему. | Записује рецепте по њему.

making-a-case:
  title: Образлагање става
  patterns:
    adding-a-point:
      name: Додавање јачег аргумента
      shape: S V не само C него и C
      notes: not-only-with(не_само,него_и) fixed-pair(не_само,него_и)
      forms:
        - је не само → није само
        - него и, већ и
    one-or-none:
      name: Једно од два или ниједно
      shape:
        - S V или O или O
        - S не V ни O ни O
      notes: either-or-with(или) neither-nor-with(ни) negative-concord(ни)
  sentences:
    adding-a-point.1:
      say: S овај=this стан=apartment | V није=be+not | C само=only удобан=cozy | L@not-only-with(није_само,него_и) него=but-rather>but | Cb и=also:и@not-only-with(није_само,него_и) приступачан=affordable .
      also:
        - V S C L Cb
        - овај стан није само приступачан него и удобан.
      not: него и > или и @fixed-pair(није_само,него_и) / и него @word-before-word(него,и) / него ни @not-only-with(није_само,него_и)
    adding-a-point.2:
      say: S соларна=solar енергија=energy | V је=be | C не=not само=only чистија=clean+COMPARATIVE | L@not-only-with(не_само,него_и) него=but-rather>but | Cb и=also:и@not-only-with(не_само,него_и) јефтинија=cheap+COMPARATIVE | M од=than:од угља=coal .
      also:
        - S V C M L Cb
        - соларна енергија је не само јефтинија него и чистија од угља.
        - соларна је енергија не само чистија него и јефтинија од угља.
        - S V M C L Cb
        - M V S C L Cb
      not: не само > само не / ни само @fixed-expression(не_само) / не сама @word-never-changes(само)
    adding-a-point.3:
      say: L не=not само=only@not-only-with(не_само_да,него_и) да=that-clause | Vb сте=AUXILIARY+you:ви | V уочили=identify | O проблем=problem | L2 него=but-rather>but | V2b сте=AUXILIARY+you:ви | V2 нашли=find | X2@particle-before-focus(и) и=also:и | O2 решење=solution .
      clauses: 2=main
      also:
        - L Vb (V O) L2 V2b (V2 X2 O2 / X2 (V2 O2))
        - L Vb V O L2 V2b V2 O2 / L Vb V O L2 X2 V2 O2 ~X2 ~V2b
    adding-a-point.4:
      say: S вакцине=vaccine | V штите=protect | O не=not само=only нашу=our децу=child | L@not-only-with(не_само,него_и) него=but-rather>but | Ob и=also:и@not-only-with(не_само,него_и) целу=whole заједницу=community .
      also:
        - вакцине не штите само нашу децу него и целу заједницу.
        - вакцине штите не само целу заједницу него и нашу децу.
        - не штите вакцине само нашу децу него и целу заједницу.
      not: него и > или и @fixed-pair(не_само,него_и) / и него @word-before-word(него,и) / него ни @not-only-with(не_само,него_и)
    adding-a-point.5:
      say: S [ она=she ] | V није=be+not | C само=only моја=my колегиница=colleague:колегиница | L@not-only-with(није_само,него_и) него=but-rather>but | Cb и=also:и@not-only-with(није_само,него_и) [ моја=my ] најближа=close-adj+SUPERLATIVE пријатељица=friend:пријатељица .
      also:
        - V S C L Cb
        - она није само колегиница него и моја најближа пријатељица.
    one-or-none.1:
      say: V можемо=can+we | L@either-or-with(или) [ или=either ] | Vb да=LINKER одложимо=postpone | O конференцију=conference | L2 или=or@either-or-with(или) | L2b да=LINKER | O2 је=it:она+ACCUSATIVE | V2 одржимо=hold-event | M2 онлајн=online .
      clauses: 2=main
      also:
        - (V L Vb O / O V L Vb / V O L Vb / L V Vb O) L2 L2b O2 (V2 M2)
        - можемо или да одржимо конференцију онлајн или да је одложимо.
        - конференцију можемо или да одложимо или да одржимо онлајн.
        - можемо да или одложимо конференцију или је одржимо онлајн.
        - можемо да конференцију или одложимо или одржимо онлајн.
    one-or-none.2:
      say: V немам=not+have+i | O ни=neither@negative-concord(ни) времена=time | Ob ни=nor@neither-nor-with(ни) енергије=energy | M за=for свађу=argument-quarrel .
      also:
        - V (O Ob) M / M V (O Ob) / (O Ob) V M
        - V M (O Ob)
      not: немам > имам @negative-concord(ни) / не имам / нисам имам @negative-in-verb
    one-or-none.3:
      say: O@topic-first пријаву=application | V можете=can+you:ви | Vb поднети=submit+INFINITIVE | M [ или=either ] онлајн=online или=or@either-or-with(или) лично=in-person .
      also:
        - V (Vb O) M
        - пријаву можете поднети или лично или онлајн.
        - можете поднети пријаву или лично или онлајн.
        - O V M Vb / V M Vb O / V Vb M O / M V Vb O
        - можете пријаву поднети или лично или онлајн.
      not: онлајн или > онлајн ни / онлајн него / онлајн али @fixed-pair(или,или)
    one-or-none.4:
      say: S ни=neither@neither-nor-with(ни) продавац=seller ни=nor произвођач=manufacturer | Vb нису=not+AUXILIARY@negative-concord(ни) | V одговорили=answer | O на=on моју=my жалбу=complaint .
      also:
        - O Vb V S / Vb V (O S) / (O S) Vb V / S Vb O V
        - ни произвођач ни продавац нису одговорили на моју жалбу.
        - на моју жалбу нису одговорили ни произвођач ни продавац.
      not: нису > су @negative-concord(ни) / не / не су @past-negation-with(нису)
    one-or-none.5:
      say: L или=either@either-or-with(или) | V је=be | S овај=this топломер=thermometer | C неисправан=faulty | L2 или=or | V2 имаш=have+you | O2 високу=high температуру=fever .
      clauses: 2=main
      also: (L V (S C) / S V C) L2 (V2 O2) / L2 V2 O2 L V (S C) / V2 O2 L2 V (S C) ~L
    story.1:
      say: S Томов=tom+POSSESSIVE нови=new десерт=dessert | V садржи=contain | O не=not само=only брескве=peach | L@not-only-with(не_само,него_и) него=but-rather>but | Ob и=also:и маслине=olive .
    story.2:
      say: S ни=neither Мија=mia ни=nor Лео=leo | V не=not могу=can | Vb да=LINKER поједу=eat:појести | O више=more од=than:од једне=one кашике=spoonful .
    story.3:
      say: X искрено=frankly , | V мораш=must+you | L@either-or-with(или) или=either | Vb да=LINKER промениш=change | O рецепт=recipe | L2 или=or | V2 да=LINKER нађеш=find | O2 храбрије=brave+COMPARATIVE пријатеље=friend .
      clauses: 2=main
    story.4:
      say: M помало=somewhat>slightly увређен=offended , | S Том=tom | V додаје=add:додавати | O мало=a-little>some сирћета=vinegar | L2 и=and | V2 служи=serve:служити | O2 десерт=dessert | C2 као=as салату=salad .
      clauses: 2=main
    story.5:
      say: S пријатељи=friend | V поједу=eat:појести | O све=everything | L2 и=and | V2 назову=call-name | O2 га=he | C2 генијем=genius .
      clauses: 2=main
  questions:
    - Шта Том додаје у јело? | Сирће. | Мед. | Павлаку.
    - Шта Мија и Лео мисле о салати? | Одушевљени су. | Превише је кисела. | Превише је слатка.

adding-detail:
  title: Додатне појединости
  patterns:
    owner-or-place:
      name: Опис по власнику или месту
      shape:
        - S V O чија S V
        - S V C где V
        - S V C у којој V
      notes: whose-with(чији) possessive-agrees where-clause-with(где)
      forms:
        - чији роман, чија ћерка, чије дете
    extra-information:
      name: Узгредни подаци
      shape: S , који V O , V O
      notes: extra-information relative-word-form
      forms:
        - комшија је дошао → комшија, који жури, дошао је
  sentences:
    owner-or-place.1:
      say: V имам=have+i | O колегиницу=colleague:колегиница | S2 чија=whose-link@whose-with(чија) ћерка=daughter | V2 свира=play-music | O2 виолончело=cello .
      clauses: 2=in-O
      also: V O S2 O2 V2
      not: чија > чији / чију @possessive-agrees / која @whose-with(чија)
    owner-or-place.2:
      say: S ово=this | V је=be | C викендица=cottage | P2 у=in којој=RELATIVE>where-link@where-clause-with(у_којој) | V2b смо=AUXILIARY+we | V2 провели=spend-time | O2 [ своје=our:свој ] прво=first заједничко=together:заједнички лето=summer .
      clauses: 2=in-C
      also:
        - S V C P2 V2b O2 V2
        - ово је викендица у којој смо провели прво своје заједничко лето.
      not: у којој > којој @word-needed(у) / у коју / у ком @relative-word-form
    owner-or-place.3:
      say: S путници=passenger | L2 чији=whose-link@whose-with(чији) | V2b су=AUXILIARY | S2 летови=flight | V2 отказани=cancel+PASSIVE | V добиће=receive+FUTURE | O одштету=compensation .
      clauses: 2=in-S
      also: S L2 V2b (S2 V2) V O / S L2 S2 V2b V2 V O / V O S L2 V2b (S2 V2)
      not: чији > чија / чије @possessive-agrees / који @whose-with(чији)
    owner-or-place.4:
      say: X да=QUESTION | Xb ли=QUESTION | V знате=know+you:ви | O [ неко=some ] место=place | P2 где=where-link@where-clause-with(где) | V2 могу=can+i | V2b да=LINKER изнајмим=rent-verb | O2 скутер=scooter ?
      clauses: 2=in-O
      also: (X Xb V / V Xb / V) O P2 V2 (V2b O2) ~X ~Xb
    owner-or-place.5:
      say: S Лео=leo | Vb је=AUXILIARY | V интервјуисао=interview-verb | O писца=writer>author | L2 чији=whose-link@whose-with(чији) | V2b је=AUXILIARY | S2 први=first роман=novel | V2 постао=become | C2 бестселер=bestseller .
      clauses: 2=in-O
      also: (S Vb V / V Vb S) O L2 (S2 V2b) V2 C2
    extra-information.1:
      say: S [ мој=my ] комшија=neighbor , | S2 који=RELATIVE@extra-information | V2 је=be | C2 пензионисани=retired инжењер=engineer , | V поправио=repair | R ми=i+DATIVE>my | Vb је=AUXILIARY | O телескоп=telescope .
      clauses: 2=in-S
      also:
        - O R Vb V S , S2 V2 C2 / S , C2 , V R Vb O ~S2 ~V2
        - S , S2 V2 C2 , O R Vb V
        - комшија, који је пензионисани инжењер, поправио је мој телескоп.
      not: поправио ми је > ми је поправио @clitic-second / поправио је ми @clitic-cluster / поправила ми је @verb-agrees-gender
    extra-information.2:
      say: S стари=old млин=mill , | S2 који=RELATIVE@extra-information | V2b је=AUXILIARY | T2 деценијама=decade+INSTRUMENTAL | V2 био=be+PAST | C2 празан=empty , | T сада=now | V је=be | C музеј=museum .
      clauses: 2=in-S
      also:
        - S , S2 V2b (V2 T2 C2) , (T V C / C V T)
        - T V S , S2 V2b (V2 T2 C2) , C / S , T2 C2 , T V C ~S2 ~V2b ~V2
      not: сада је > је сада @clitic-second / сада @word-needed(је) / сада су @verb-agrees
    extra-information.3:
      say: S госпођа_Новак=ms-novak , | S2 која=RELATIVE@extra-information | T2 ретко=seldom | O2 кога=anyone:ко | V2 хвали=praise , | V назвала=call-name | Vb је=AUXILIARY | O моју=my скицу=sketch | C ремек-делом=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also:
        - S , S2 T2 (O2 V2) , (V Vb O / O Vb V / O V Vb) C
        - O Vb S , S2 T2 (O2 V2) , V C / S , S2 T2 O2 V2 , V Vb C O
    extra-information.4:
      say: S ова=this тканина=fabric , | O2 коју=RELATIVE@extra-information | V2b сам=AUXILIARY+i | V2 купио=buy | P2 у=in Индији=india , | V бојена=dye+PASSIVE | Vb је=AUXILIARY | M ручно=by+hand:ручно .
      clauses: 2=in-S
      also:
        - S , O2 V2b (V2 P2) , (V Vb M / M Vb V)
        - M Vb V S , O2 V2b (V2 P2)
      not: коју > која / који / којој @relative-word-form
    extra-information.5:
      say: S Лео=leo | X се=REFLEXIVE | T често=often | V враћа=return:враћати_се | P у=to:у Каиро=cairo , | P2 где=where-link@extra-information | V2b је=AUXILIARY+he | T2 некада=once-formerly | V2 студирао=study | O2 новинарство=journalism .
      clauses: 2=in-P
      also: (S X (T V) / T X (S V) / S X V T) P , P2 V2b (T2 V2 O2)
    story.1:
      say: S Мија=mia , | S2 која=RELATIVE | V2 обожава=adore | O2 старе=old књиге=book , | P на=on пијаци=market | Pb у=in једној=one од=of њих=they | V налази=find:налазити | O фотографију=photo .
      clauses: 2=in-S
    story.2:
      say: P на=on њој=it:она | V је=be>show | S млада=young жена=woman | Pb на=on трему=porch куће=house | P2 у=in којој=RELATIVE>where-link | V2 живи=live | S2@new-subject-last господин_Силва=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Мија=mia | V доноси=bring:доносити | O фотографију=photo | R господину_Силви=mr-silva , | S2 који=RELATIVE | O2 је=it:она+ACCUSATIVE | V2 посматра=gaze | M2 у=in тишини=silence .
      clauses: 2=in-R
    story.4:
      say: S ово=this | V је=be | C моја=my жена=wife , | L2 чију=whose-link | V2b сам=AUXILIARY+i | O2 омиљену=favorite књигу=book | R2 некоме=someone | V2 позајмио=lend | T2 пре=ago четрдесет=forty година=year .
      clauses: 2=in-C
    story.5:
      say: T следећег=next јутра=morning | P на=on свом=his:свој трему=porch | V налази=find:налазити+he | O ту=that књигу=book , | M с=with Мијином=mia+POSSESSIVE поруком=note .
  questions:
    - Шта се десило с књигом? | Господин Силва ју је некоме позајмио. | Његова жена ју је продала. | Узео ју је лопов.
    - Шта господин Силва налази следећег јутра? | Омиљену књигу своје жене. | Још једну фотографију. | Старо писмо.

decisions:
  title: Одлуке
  patterns:
    action-left-out:
      name: Замењена или изостављена радња
      shape:
        - уместо да V O , S V O
        - S V O а да не V
      notes: instead-with(уместо_да) without-doing-with(а_да_не) verb-form-after(уместо_да,PRESENT)
      forms:
        - а да не читаш, без читања
    preferring-an-action:
      name: Шта бисте радије
      shape:
        - радије бих V него V
        - S више воли да V него да V
      notes: preference-with(радије) than-with(него)
  sentences:
    action-left-out.1:
      say: L2 уместо=instead-of@instead-with(уместо_да) да=instead-of+PART | V2 купим=buy+i | O2 нов=new лаптоп=laptop , | V поправила=repair | Vb сам=AUXILIARY+i | O стари=old .
      also:
        - V Vb O L2 V2 O2 / L2 V2 O2 , O Vb V
        - уместо да купим нов, поправила сам стари лаптоп.
        - поправила сам стари лаптоп уместо да купим нов.
      not: да купим > купим @word-needed(да) / да купила / да купити @verb-form-after(уместо_да,PRESENT)
    action-left-out.2:
      say: V потписао=sign | Vb је=AUXILIARY+he | O уговор_о_закупу=lease | L2 а=without+PART да=without:а_да_не@without-doing-with(а_да_није) | X2 се=REFLEXIVE | V2b није=not+AUXILIARY | V2 посаветовао=consult | M2 с=with адвокатом=lawyer .
      also:
        - (V Vb O / O Vb V) L2 X2 (V2b-V2 M2)
        - (V Vb O / O Vb V) L2 X2 V2b M2 V2 / O V Vb L2 X2 V2b V2 M2
      not: а да се није > без да се није @without-doing-with(а_да_није) / а да се @word-needed(није) / а да није се @clitic-second
    action-left-out.3:
      say: V требало=should | Vb би=CONDITIONAL | Vc да=LINKER сарађујемо=cooperate+we | L2 уместо=instead-of@instead-with(уместо_да) да=instead-of+PART | V2 кривимо=blame | O2 једни_друге=each-other .
      also: V Vb Vc L2 O2 V2 / L2 (V2 O2) , V Vb Vc
    action-left-out.4:
      say: V@verb-first-in-question можеш=can+you | Xb ли=QUESTION | Vb да=LINKER разумеш=understand | O овај=this филм=movie | M без=without@without-doing-with(без) читања=read+VERBAL_NOUN титлова=subtitle ?
      also:
        - V Xb (Vb O M) / V Vb (O M) / M , V Xb Vb O ~Xb
        - можеш ли да овај филм разумеш без читања титлова?
        - можеш ли да без читања титлова разумеш овај филм?
        - да ли разумеш овај филм без читања титлова?
        - разумеш ли овај филм без читања титлова?
      not: читања > читати / читајући @form-needed(VERBAL_NOUN) / читање @preposition-takes-case(без,GENITIVE)
    action-left-out.5:
      say: L2 уместо=instead-of@instead-with(уместо_да) да=instead-of+PART | V2 продају=sell | O2 [ свој=their:свој ] клавир=piano , | V поклонили=donate | Vb су=AUXILIARY+they | O га=it:он+ACCUSATIVE | R школи=school+DATIVE .
      also: L2 (V2 O2) , (V Vb O R / R Vb O V) / (V Vb (O2 R) / O2 Vb V R / R Vb V O2) L2 O V2 / L2 O V2 , (V Vb (O2 R) / O2 Vb V R)
    preferring-an-action.1:
      say: M радије=gladly+COMPARATIVE>prefer@preference-with(радије) | Vb бих=CONDITIONAL+i | V ишла_пешке=walk | L2 него=than@than-with(него) | X2 се=REFLEXIVE | V2 возила=take-transport | M2 препуним=crowded аутобусом=bus .
      also: M Vb V L2 X2 M2 V2 / V Vb M L2 X2 V2 M2
      not: него > од / као / онда @than-with(него)
    preferring-an-action.2:
      say: X да=QUESTION | Xb ли=QUESTION | Vb би=CONDITIONAL+you | M радије=gladly+COMPARATIVE>prefer@preference-with(радије) | V сецкала=chop | O лук=onion | L2 или=or | V2 љуштила=peel | O2 кромпир=potato ?
      clauses: 2=main
      also: (X Xb Vb M / Vb Xb M / M Vb) (V O L2 V2 O2 / V2 O2 L2 V O / O V L2 O2 V2) ~X ~Xb
    preferring-an-action.3:
      say: S многи=many:многи запослени=employee | V више=prefer+PART воле=prefer@preference-with(више_волети) | Vb да=LINKER раде=work | P од=from:од>at куће=home | L2 него=than да=that-clause | T2 сваки=every дан=day | V2 путују_на_посао=commute .
      also:
        - S V (Vb P) L2 (V2 T2)
        - многи запослени воле више да раде од куће него да сваки дан путују на посао.
        - многи запослени воле да раде од куће више него да сваки дан путују на посао.
      not: него да > од да / као да @than-with(него) / него за @verb-linker(да)
    preferring-an-action.4:
      say: M радије=gladly+COMPARATIVE>prefer@preference-with(радије) | Vb бисмо=CONDITIONAL+we | V изгубили=lose | O новац=money | L2 него=than | V2 обманули=deceive | O2 [ своје=our:свој ] клијенте=client .
      also: M Vb (V O) L2 (V2 O2) / (V Vb (O M) / O Vb M V) L2 V2 O2
      not: радије бисмо > радо бисмо @form-needed(COMPARATIVE) / бисмо радије @clitic-second / радије бих @verb-agrees
    preferring-an-action.5:
      say: S Сара=sara | V више=prefer+PART воли=prefer@preference-with(више_волети) | Vb да=LINKER решава=solve | O проблеме=problem | L2 него=than да=that-clause | X2 се=REFLEXIVE | V2 жали=complain | M2 [ на=on>about њих=they ] .
      also:
        - S (V Vb O / V O Vb / O V Vb) L2 X2 (V2 M2)
        - Сара воли више да решава проблеме него да се жали на њих.
        - Сара воли да решава проблеме више него да се жали на њих.
    story.1:
      say: S престижна=prestigious болница=hospital у=in Канади=canada | V нуди=offer:нудити | R Сари=sara | O добро_плаћен=well-paid посао=job директорке=director:директорка .
    story.2:
      say: L2 уместо=instead-of да=instead-of+PART | V2 слави=celebrate , | S она=she | M без=without речи=word | V мете=sweep | O терасу=terrace .
    story.3:
      say: X искрено=frankly , | M радије=gladly+COMPARATIVE>prefer | Vb бих=CONDITIONAL+i | V лечила=treat-medically | O пацијенте=patient | L2 него=than | T2 цео=whole>all дан=day | V2 седела=sit | P2 на=on састанцима=meeting .
    story.4:
      say: L@linker-opens-sentence онда=then | V останимо=stay+IMPERATIVE+we | P у=in граду=town | P2 у=in ком=RELATIVE>where-link | V2 си=be+you | C2 срећна=happy .
      clauses: 2=in-P
    story.5:
      say: E Сари=sara+DATIVE | Vb је=AUXILIARY | V лакнуло=relieved:лакнути , | L2 а=and:а | S2 Омар=omar | V2 признаје=confess:признавати | L3 да=that-clause | V3b је=AUXILIARY+he | X3 ионако=anyway | V3 изгубио=lose | O3 њихове=their пасоше=passport .
      clauses: 2=main 3=O2
  questions:
    - Зашто Сара не жели тај посао? | Више воли да лечи пацијенте. | Плата је мала. | У Канади је превише хладно.
    - Шта Омар признаје? | Да је изгубио пасоше. | Да је купио карте. | Да се боји летења.

in-a-meeting:
  title: На састанку
  patterns:
    said-or-believed:
      name: Шта се прича или верује
      shape:
        - V се да S V
        - кажу да S V
      notes: hearsay-with(прича_се) people-in-general-with(се) that-clause-with(да)
      forms:
        - веровати → верује се
        - очекивати → очекује се
        - процењивати → процењује се
    recommending-and-insisting:
      name: Препоруке и захтеви
      shape: S V да S V O
      notes: ask-someone-with(да) demand-takes-form(PRESENT) form-of-word(је,буде)
      forms:
        - одложити → предлажем да одложимо
        - бити → инсистира да буде
  sentences:
    said-or-believed.1:
      say: V прича=say:причати@hearsay-with(прича_се) | X се=IMPERSONAL | L2 да=that-clause | V2 је=be | S2 нова=new директорка=director:директорка | C2 веома=very захтевна=demanding .
      clauses: 2=O
      also:
        - S2 V2 , V X , C2 / S2 V2 C2 , V X / V X L2 V2 C2 S2 ~L2
        - причају да је нова директорка веома захтевна.
        - нова директорка је, причају, веома захтевна.
      not: прича се да > се прича да @clitic-second / причају се да @word-never-changes(прича_се) / прича се @word-needed(да)
    said-or-believed.2:
      say: V очекује=expect@hearsay-with(очекује_се) | X се=IMPERSONAL | L2 да=that-clause | V2b ће=FUTURE | S2 наша=our добит=profit | T2 следеће=next године=year | M2 знатно=significantly | V2 порасти=rise .
      clauses: 2=O
      also:
        - V X L2 V2b (S2 T2 (M2 V2)) / T2 (X V) L2 V2b S2 (M2 V2)
        - S2 V2b , V X , (T2 M2-V2) ~L2
    said-or-believed.3:
      say: V верује=believe@hearsay-with(верује_се) | X се=IMPERSONAL | L2 да=that-clause | V2b је=AUXILIARY | O2@topic-before-comment пожар=fire-blaze | V2@verb-before-new-subject изазвао=cause | S2@new-subject-last неисправан=faulty кабл=cable .
      clauses: 2=O
      also: V X L2 V2b S2 (V2 O2) / S2 V2b , V X , V2 O2 / O2 V2b , V X , V2 S2 ~L2
      not: верује се > се верује @clitic-second / верујем се @word-never-changes(верује_се) / веровано се @hearsay-with(верује_се)
    said-or-believed.4:
      say: V наводи=report-verb:наводити@hearsay-with(наводи_се) | X се=IMPERSONAL | L2 да=that-clause | S2 две=two корпорације=corporation | V2 планирају=plan-verb | O2 спајање=merger .
      clauses: 2=O
      also: V X L2 O2 V2 S2 / S2 , V X , V2 O2 / S2 V2 O2 , V X ~L2
    said-or-believed.5:
      say: V процењује=estimate@hearsay-with(процењује_се) | X се=IMPERSONAL | L2 да=that-clause | V2b ће=FUTURE | S2 пројекат=project | V2 трајати=take-time | T2@duration-after-verb [ једну=one ] деценију=decade .
      clauses: 2=O
      also: V X L2 V2b S2 T2 V2 / S2 V2b , V X , V2 T2 / S2 V2b V2 T2 , V X ~L2
      not: процењује се > се процењује @clitic-second / процењује себе @people-in-general-with(се) / процењујем се @word-never-changes(процењује_се)
    recommending-and-insisting.1:
      say: V препоручујем=recommend+i | R [ вам=you:ви+DATIVE ] | L2 да=that-clause | V2 направите=make+you:ви@demand-takes-form(PRESENT) | O2 резервну_копију=backup [ својих=your:свој ] података=data .
      clauses: 2=O
      also: V R L2 O2 V2
      not: направите > направити / направили @demand-takes-form(PRESENT) / направиш @form-matches-listener
    recommending-and-insisting.2:
      say: S госпођа_Новак=ms-novak | V инсистира=insist | L2 да=that-clause | S2 сваки=every запослени=employee | V2 буде=be+PRESENT@form-of-word(је,буде) | C2 тачан=punctual .
      clauses: 2=O
      not: буде > је @form-of-word(је,буде) / бити / био @demand-takes-form(PRESENT)
    recommending-and-insisting.3:
      say: V предлажем=suggest+i | L2 да=that-clause | V2 одложимо=postpone+we@demand-takes-form(PRESENT) | O2 рекламну=advertising:рекламни кампању=campaign | T2 до=until:до пролећа=spring .
      clauses: 2=O
      also: V L2 (V2 O2 T2)
    recommending-and-insisting.4:
      say: S радници=worker | Vb су=AUXILIARY | V захтевали=demand | L2 да=that-clause | R2 [ им=they+DATIVE>their ] | S2 фирма=company | V2 повећа=raise:повећати@demand-takes-form(PRESENT) | O2 плате=wage .
      clauses: 2=O
      also: (S Vb V / V Vb S) L2 R2 S2 (V2 O2)
      not: повећа > повећала / повећати / повећаће @demand-takes-form(PRESENT)
    recommending-and-insisting.5:
      say: X да=QUESTION | Xb ли=QUESTION | R [ ми=i+DATIVE ] | V препоручујете=recommend+you:ви | L2 да=that-clause | V2 потражим=look-for:потражити+i@demand-takes-form(PRESENT) | O2 другог=other добављача=supplier ?
      clauses: 2=O
      also: (X Xb R V / V Xb R / V R) L2 (V2 O2) ~X ~Xb
    story.1:
      say: V прича=say:причати | X се=IMPERSONAL | L2 да=that-clause | S2 нови=new клијент=client , богати=wealthy банкар=banker , | V2 мрзи=hate | V2b да=LINKER чека=wait .
      clauses: 2=O
    story.2:
      say: V инсистирам=insist+i | L2 да=that-clause | T2 сутра=tomorrow | V2 будете=be+PRESENT+you:ви | P2 овде=here | T2b тачно=precisely у=at:у девет=nine .
      clauses: 2=O
    story.3:
      say: S Мија=mia | V стиже=arrive:стизати | M с=with двадесет=twenty минута=minute закашњења=delay:закашњење>late-adv | L2 и=and | M2 нервозно=nervously | V2 улази=enter:улазити | P2 у=into празну=empty салу_за_састанке=conference-room .
      clauses: 2=main
    story.4:
      say: X да=QUESTION | Xb ли=QUESTION | Vb смо=AUXILIARY+we | M због=because-of мене=i | V изгубиле=lose | O клијента=client ?
    story.5:
      say: V очекујемо=expect+we | O га=he | T у=at:у десет=ten , | L2 али=but | V2b сам=AUXILIARY+i | V2 рекла=say | O2 девет=nine | L3 јер=because | O3 вас=you:ви+ACCUSATIVE | M3 добро=well | V3 познајем=know:познавати+i .
      clauses: 2=main 3=under-2
  questions:
    - Колико Мија касни? | Двадесет минута. | Пет минута. | Сат времена.
    - Зашто клијента нема? | Састанак почиње касније. | Већ је отишао. | Закаснио је на воз.

two-sides:
  title: Две стране
  patterns:
    contrasting-facts:
      name: Супротстављање две чињенице
      shape:
        - S V O , док S V O
        - S V O , а S V O
      notes: whereas-with(док) clitic-second
      forms:
        - она је млађа → док је она млађа
    despite-obstacles:
      name: Шта важи упркос препреци
      shape:
        - упркос M , S V O
        - S V чак и ако S V
      notes: despite-with(упркос) preposition-takes-case(упркос,DATIVE) even-if-with(чак_и_ако)
      forms:
        - киша → упркос киши
        - ветар → упркос ветру
  sentences:
    contrasting-facts.1:
      say: S Омар=omar | V је=be | C оптимиста=optimist , | L2 док=whereas@whereas-with(док) | V2 је=be | S2 његова=his жена=wife | C2 песимиста=pessimist .
      clauses: 2=main
      also:
        - L2 V S C , S2 V2 C2
        - док је Омар оптимиста, његова је жена песимиста.
        - L2 V2 S2 C2 , S V C
      not: док је његова жена > док његова жена је @clitic-second / током је његова жена @whereas-with(док) / док је своја жена @word-for-this-sense(његова,своја)
    contrasting-facts.2:
      say: S [ ја=i ] | V волим=like | O савремену=contemporary архитектуру=architecture , | L2 док=whereas@whereas-with(док) | S2 [ мој=my ] старији_брат=older-brother | V2 више_воли=prefer | O2 средњовековне=medieval замкове=castle .
      clauses: 2=main
      also:
        - L2 S V O , S2 V2 O2 / S2 V2 O2 , L2 S V O / L2 S2 V2 O2 , S V O
        - S (V O) , L2 S2 (V2 O2)
    contrasting-facts.3:
      say: S градско=urban становништво=population | V расте=grow , | L2 док=whereas@whereas-with(док) | X2 се=REFLEXIVE | S2 сеоско=rural [ становништво=population ] | V2 смањује=shrink .
      clauses: 2=main
      also:
        - L2 S V , S2 X2 V2 / S2 X2 V2 , L2 S V / L2 X2 S2 V2 , S V
        - S V , L2 X2 V2 S2
        - сеоско становништво се смањује, док градско расте.
        - док се сеоско становништво смањује, градско расте.
        - док градско становништво расте, сеоско се становништво смањује.
      not: док се > се док @clitic-second / током се @whereas-with(док) / док @reflexive-verb(се)
    contrasting-facts.4:
      say: S [ ти=you ] | V имаш=have | O фиксну=fixed плату=salary , | L2 док=whereas@whereas-with(док) | X2 се=REFLEXIVE | S2 моји=my приходи=income | V2 мењају=change-intransitive | T2 сваког=every месеца=month .
      clauses: 2=main
      also:
        - S V O , L2 X2 S2 T2 V2 / L2 S V O , S2 X2 (V2 T2) / S2 X2 (V2 T2) , L2 S V O
        - L2 X2 S2 (V2 T2) , S V O / S V O , L2 X2 T2 (S2 V2) / L2 S V O , S2 V2 X2 T2
        - док ти имаш фиксну плату, моји се приходи мењају сваког месеца.
    contrasting-facts.5:
      say: S сове=owl | T обично=usually | V лове=hunt | Tb ноћу=at+night , | L2 док=whereas@whereas-with(док) | S2 орлови=eagle | V2 лове=hunt | T2 дању=in+daytime .
      clauses: 2=main
      also:
        - S T (V Tb) , L2 S2 (V2 T2) / L2 S T V Tb , S2 V2 T2 / S2 V2 T2 , L2 S T V Tb / L2 S2 V2 T2 , S T V Tb / T S V Tb , L2 S2 V2 T2
        - S V T Tb , L2 S2 (V2 T2)
        - S T V Tb , L2 S2 T2 ~V2
        - L2 S T Tb V , S2 (T2 V2)
      not: док > током / него / упркос @whereas-with(док)
    despite-obstacles.1:
      say: M упркос=despite@despite-with(упркос) јакој=heavy-intense киши=rain+DATIVE , | V завршила=finish | Vb је=AUXILIARY+she | O [ свој=her:свој ] први=first маратон=marathon .
      also:
        - V Vb (O M) / O (Vb V) M / M Vb V O
        - M , O (Vb V)
      not: јакој киши > јака киша / јаку кишу / јаком кишом @preposition-takes-case(упркос,DATIVE)
    despite-obstacles.2:
      say: V наставићу=continue+FUTURE+i | Vb да=LINKER пишем=write | L2 [ чак=even ] и=even:и ако=even-if@even-if-with(чак_и_ако) | S2 нико=nobody | V2 не=not објави=publish | O2 мој=my роман=novel .
      also:
        - V Vb L2 (O2 S2 V2 / S2 O2 V2 / O2 V2 S2) / L2 (S2-V2 O2) , V Vb
        - наставићу да пишем чак ако нико не објави мој роман.
        - наставићу да пишем чак ако нико и не објави мој роман.
      not: не објави > објави @negative-concord(нико) / не објавиће / не објавити @verb-form-after(ако,PRESENT)
    despite-obstacles.3:
      say: M упркос=despite@despite-with(упркос) скромној=modest-small пензији=pension+DATIVE , | T увек=always | Mb великодушно=generously | V помаже=help:помагати+he | R комшијама=neighbor+DATIVE .
      also:
        - M , (T (Mb V R) / R T Mb V) / (T (Mb V R) / R T Mb V) M
        - M , Mb (T V) R / T , M , Mb V R
      not: скромној пензији > скромна пензија / скромну пензију @preposition-takes-case(упркос,DATIVE) / скромном пензији @adjective-agrees
    despite-obstacles.4:
      say: V морате=must+you-plural | Vb да=LINKER поштујете=obey | O правила=rule | L2 [ чак=even ] и=even:и ако=even-if@even-if-with(чак_и_ако) | V2 делују=seem+they | C2 бесмислено=absurd .
      also:
        - (V (Vb O) / O V Vb) L2 (V2 C2) / L2 (V2 C2) , (V-Vb O) / O , L2 V2 C2 , V Vb
        - морате да поштујете правила чак ако делују бесмислено.
        - морате да поштујете правила чак ако и делују бесмислено.
    despite-obstacles.5:
      say: M упркос=despite@despite-with(упркос) низу=several:низ+DATIVE неуспеха=setback , | T и_даље=still:и_даље | V смо=be+we | C оптимистични=optimistic | Mb у_погледу=in-terms-of>about исхода=outcome .
      also:
        - T V C Mb , M / M , Mb V T C / T V , M , C Mb / M V T C Mb
        - M , C V T Mb / M , T V Mb C / Mb V T C , M / T V C , M , Mb
    story.1:
      say: S Нина=nina | V жели=want | Vb да=LINKER гледа=watch | O звезде=star , | L2 док=whereas | S2 Лео=leo | V2 жели=want | V2b да=LINKER остане=stay | P2 поред=next-to камина=fireplace .
      clauses: 2=main
    story.2:
      say: V идем=go+i | P на=on>up брдо=hill | L2 чак_и_ако=even-if | V2 будем=FUTURE+i морала=must | V2c да=LINKER идем=go | M2 сама=alone .
    story.3:
      say: M упркос=despite леденом=icy ветру=wind , | S Лео=leo | V носи=carry | O њен=her телескоп=telescope | L2 и=and | T2 стално=constantly | V2 гунђа=grumble .
      clauses: 2=main
    story.4:
      say: P на=on врху=top | V погледа=look:погледати+he | Pb кроз=through телескоп=telescope | L2 и=and | M2 од=from:од чуђења=amazement | V2 остане_без_даха=gasp .
      clauses: 2=main
    story.5:
      say: T два=two сата=hour касније=later | S Нина=nina | M очајнички=desperately | V жели=want | Vb да=LINKER иде=go | P кући=home , | L2 док=whereas | S2 Лео=leo | V2 одбија=refuse:одбијати | V2b да=LINKER оде=leave .
      clauses: 2=main
  questions:
    - Шта Лео ради док се пењу? | Носи телескоп. | Пева песму. | Фотографише.
    - Ко на крају жели да иде кући? | Нина. | Лео. | Обоје.
