understatement:
  title: Благо речено
  patterns:
    double-negative:
      name: Потврда одрицањем супротног
      shape:
        - S није не+C
        - S није без C
      notes: double-negative negative-in-verb
      forms:
        - могуће → није немогуће
        - свесни смо → нисмо несвесни
    dry-irony:
      name: Суздржана иронија
      shape:
        - S није баш C
        - S је све само не C
        - тешко да је S C
      notes: understatement-with(није_баш) understatement-with(све_само_не)
  sentences:
    double-negative.1:
      say: V није=be+not | C необично=unusual@double-negative | L2 да=that-clause | S2 цене=price | V2 варирају=fluctuate | T2 у=at:у ово=this доба=time:доба године=year .
      clauses: 2=S
      also: V C L2 (S2 T2 V2) / T2 V C L2 S2 V2 / L2 S2 (V2 T2) V C
      not: није необично > не је необично @negative-in-verb / није необичан / није необичне @form-needed(NEUTER)
    double-negative.2:
      say: S ваш=your:ваш предлог=proposal | V није=be+not | C без=without@double-negative вредности=merit , | L2 али=but | V2 захтева=require>need | O2 реалнији=realistic+COMPARATIVE буџет=budget .
      clauses: 2=main
      also: (V S) C , L2 V2 O2
      not: није без вредности > не је без вредности @negative-in-verb / није без вредност / није без вредношћу @preposition-takes-case(без,GENITIVE)
    double-negative.3:
      say: S помирење=reconciliation [ између=between ] две=two породице=family | V није=be+not | C немогуће=impossible@double-negative | T [ чак=even ] ни=even:ни сада=now .
      also: (S T) V C / V C S T / T V C S / S V T C
    double-negative.4:
      say: V не=not могу=can+i | Vb рећи=say+INFINITIVE | L2 да=that-clause | V2 не=not@double-negative осећам=feel+i | O2 носталгију=nostalgia за=for студентским=student:студентски данима=day>year .
      clauses: 2=O
    double-negative.5:
      say: V нисмо=be+not+we | C несвесни=unaware@double-negative | O ризика=risk+GENITIVE тако=so-degree>such напорног=arduous путовања=journey .
      also: O V C
      not: нисмо несвесни > не смо несвесни @negative-in-verb / нисмо несвестан / нисмо несвесно @adjective-agrees
    dry-irony.1:
      say: S три=three изгубљена=lose кишобрана=umbrella за=in:за недељу=week дана=day | X тешко=hardly-ironic@understatement-with(тешко_да) да=hardly-ironic+PART | V су=be | C доказ=proof непогрешивог=infallible памћења=memory .
      also:
        - X V S C
        - три кишобрана изгубљена за недељу дана тешко да су доказ непогрешивог памћења.
        - тешко да су три кишобрана изгубљена за недељу дана доказ непогрешивог памћења.
      not: тешко да > тежак да / тешко што / да тешко @fixed-expression(тешко_да)
    dry-irony.2:
      say: S наш=our хотел=hotel између=between аеродрома=airport и=and ауто-пута=highway | V био=be+PAST | Vb је=AUXILIARY | C све=anything-but@understatement-with(све_само_не) само=anything-but+PART не=anything-but+PART миран=tranquil .
      also:
        - S Vb V C
        - наш хотел између ауто-пута и аеродрома био је све само не миран.
        - наш хотел између ауто-пута и аеродрома је био све само не миран.
        - C Vb V S
      not: све само не > све не само / само све не / ништа само не @fixed-expression(све_само_не)
    dry-irony.3:
      say: X судећи_по=judging-by твојој=your поруци=message , | S сажетост=brevity | E ти=you+DATIVE>your | V није=be+not | Xb@understatement-with(није_баш) баш=exactly | C најјача=great-degree:јак+SUPERLATIVE страна=side>strong-point .
      also:
        - X , S E Xb V C / S E (V Xb) C , X / S E , X , V Xb C
        - X , V E (S Xb) C
    dry-irony.4:
      say: S две=two шаргарепе=carrot и=and хладан=cold кромпир=potato | V нису=be+not | X@understatement-with(нису_баш) баш=exactly>hardly-ironic | C раскошна=opulent вечера=dinner .
      also:
        - S X V C / V X C S
        - хладан кромпир и две шаргарепе нису баш раскошна вечера.
    dry-irony.5:
      say: S њено=her објашњење=explanation , пуно=full стручног=technical:стручни жаргона=jargon , | V било=be+PAST | Vb је=AUXILIARY | C све=anything-but@understatement-with(све_само_не) само=anything-but+PART не=anything-but+PART корисно=helpful | M за=for почетника=beginner .
      also:
        - S , V Vb M C / S , M Vb V C
        - M Vb S , V C / M , S , V Vb C
      not: само не корисно > не само корисно @fixed-expression(све_само_не) / само не користан / само не корисна @adjective-agrees
    story.1:
      say: T после=after више=more сати=hour мукотрпног=painstaking рада=work-noun:рад , | S Омар=omar | Vb је=AUXILIARY | R Сари=sara | V послужио=serve | O потпуно=completely црну=black рођенданску=birthday:рођендански торту=cake .
    story.2:
      say: V није=be+not | X баш=exactly>hardly-ironic | C ремек-дело=masterpiece , | L2 али=but | S2 средина=middle | V2 није=be+not | C2 сасвим=entirely без=without укуса=flavor .
      clauses: 2=main
    story.3:
      say: M огорчен=indignant , | S Омар=omar | Vb је=AUXILIARY | V покушао=try | Vc да=LINKER исече=cut | O парче=slice , | L2 а=and:а | S2 нож=knife | X2 се=REFLEXIVE | V2 сломио=break-intransitive .
      clauses: 2=main
    story.4:
      say: T онда=then | Vb је=AUXILIARY | V@verb-before-new-subject стигао=arrive | S Том=tom | M с=with беспрекорном=impeccable тортом=cake , | O2 коју=RELATIVE | V2b је=AUXILIARY | S2 Сара=sara | V2 наручила=order | T2 недељу=week дана=day унапред=beforehand .
      clauses: 2=in-M
    story.5:
      say: T после=after десет=ten година=year брака=marriage , | X@aside-after-phrase драги=dear мој=my , | S ова=this катастрофа=calamity | Vb није=not+AUXILIARY | V била=be+PAST | C сасвим=wholly неочекивана=unexpected .
  questions:
    - Шта се десило кад је Омар покушао да исече парче? | Нож се сломио. | Тањир је пао. | Повредио је прст.
    - Зашто је Том донео торту? | Сара ју је наручила. | Омар га је позвао у помоћ. | Преостала је у ресторану.

speeches:
  title: Говори
  patterns:
    rhetorical-question:
      name: Питање које не тражи одговор
      shape:
        - зар S V O ?
        - ко није V O ?
      notes: rhetorical-question question-particle-first(зар) question-word-first
    balanced-opposites:
      name: Две супротности у равнотежи
      shape:
        - S V C , а S V C
        - не V да V , него да V
      notes: parallel-halves whereas-with(а) word-for-this-sense(него,али)
  sentences:
    rhetorical-question.1:
      say: S ко=who@rhetorical-question од=of>among нас=we | T никада=never | Vb није=not+AUXILIARY | V подлегао=succumb | O искушењу=temptation+DATIVE | L2 да=LINKER | V2 одложи=postpone | O2 тежак=difficult задатак=task ?
      clauses: 2=in-O
      also: S (T Vb V / Vb (T V)) O L2 (V2 O2)
      not: није подлегао > је подлегао @negative-concord(никада) / нисмо подлегао / није подлегли @verb-agrees
    rhetorical-question.2:
      say: O шта=what@rhetorical-question | Vb ће=FUTURE | S потомство=posterity | V мислити=think | M о=about нама=we | L2 ако=if | V2 проћердамо=squander+we | O2 све=everything | O3 што=RELATIVE | V3b смо=AUXILIARY+we | V3 наследили=inherit ?
      clauses: 3=in-O2
      also: O Vb (S V M) L2 V2 O2 O3 V3b V3 / L2 V2 O2 O3 V3b V3 , O Vb (S V M)
    rhetorical-question.3:
      say: M шта=what@rhetorical-question | V вреди=worth:вредети>use-benefit | S велики=great-degree таленат=talent | Mb без=without упорности=tenacity | L2 да=LINKER | X2 се=PASSIVE | S2 посао=work-noun | V2 заврши=finish ?
      clauses: 2=in-Mb
      also: (M V S / M S V) Mb L2 X2 (S2 V2) / Mb L2 X2 (S2 V2) , M V S
    rhetorical-question.4:
      say: M како=how@rhetorical-question | Vb бих=CONDITIONAL+i | V могла=can | Vc да=LINKER одобравам=condone | O тако=so-degree>such бездушно=callous понашање=behavior , | L2 а=and:а да=that-clause | O2 себе=self | T2 и_даље=still:и_даље>nevertheless | V2 називам=call-name:називати | C2 лекарком=doctor:лекарка ?
      also: M Vb V (Vc O) , L2 (T2 O2 V2) C2
      not: бих могла > могла бих @clitic-second / бих могао @form-matches-speaker / бих моћи @form-needed(PARTICIPLE)
    rhetorical-question.5:
      say: X@question-particle-first(зар) зар=QUESTION@rhetorical-question | Xb заиста=really | V верујете=believe+you-plural | L2 да=that-clause | V2 је=be | S2 чиста=clean вода=water | C2 само=only роба=commodity као=like-similar [ и=also:и ] свака=every>any друга=other ?
      clauses: 2=O
      also:
        - Xb V L2 V2 S2 C2 / X V Xb L2 V2 S2 C2 ~X
        - V Xb L2 V2 S2 C2 ~X
        - верујете ли заиста да је чиста вода само роба као и свака друга?
      not: зар > ли @particle-second(ли) / зар да ли @word-not-needed(да_ли) / зар сте @word-not-needed(сте)
    balanced-opposites.1:
      say: S поверење=trust-noun | X се=PASSIVE | V гради=build | T годинама=year+INSTRUMENTAL , | L2 а=but:а@whereas-with(а) | V2 губи=lose:губити | X2 [ се=PASSIVE ] | T2 за=in:за неколико=a-few секунди=second-time .
      clauses: 2=main
      also: (S X (V T) / T X (V S)) , L2 (V2 X2 T2 / T2 X2 V2)
      not: а губи се > а се губи @clitic-second / него губи се @word-for-this-sense(а,него) / а губе се @verb-agrees
    balanced-opposites.2:
      say: S слава=fame | V је=be | C гласна=loud и=and пролазна=ephemeral , | L2 а=whereas:а@parallel-halves | S2 право=genuine пријатељство=friendship | V2 [ је=be ] | C2 тихо=quiet и=and трајно=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - слава је пролазна и гласна, а право пријатељство је трајно и тихо.
        - слава је пролазна и гласна, а право пријатељство је тихо и трајно.
        - слава је гласна и пролазна, а право пријатељство је трајно и тихо.
    balanced-opposites.3:
      say: Vb нисмо=not+AUXILIARY+we | V@verbs-together дошли=come | L2 да=so-that | V2 оплакујемо=lament | O2 прошлост=past-noun , | L3 него=but-rather@word-for-this-sense(него,али) да=so-that | X3 се=REFLEXIVE | V3 припремимо=prepare:припремити_се | O3 за=for будућност=future .
      clauses: 3=beside-2
      also: Vb V L2 (V2 O2) , L3 X3 (V3 O3)
      not: него да се > или да се @word-for-this-sense(него,или) / него се да @clitic-second / него се @word-needed(да)
    balanced-opposites.4:
      say: P у=in самоћи=solitude | Vb сам=AUXILIARY+i | V научио=learn | Vc да=LINKER разумем=understand | O себе=self , | L2 а=and:а@parallel-halves | P2 у=in друштву=companionship | V2b [ сам=AUXILIARY+i | V2 научио=learn ] | V2c да=LINKER разумем=understand | O2 друге=other .
      clauses: 2=main
      also:
        - V Vb Vc O P , L2 P2 V2b V2 V2c O2 / P2 Vb V V2c O2 , L2 P V2b V2 Vc O
        - P Vb V Vc O , L2 P2 O2 / V Vb Vc O P , L2 V2c O2 P2 / V Vb Vc O P , L2 O2 P2 / O Vb V Vc P , L2 O2 P2 / V Vb P Vc O , L2 P2 V2c O2 ~V2c
    balanced-opposites.5:
      say: M са=with сваким=every новим=new пријатељем=friend | S наше=our туге=sorrow | X се=REFLEXIVE | V смањују=diminish , | L2 а=and:а@parallel-halves | S2 [ наше=our ] радости=joy | X2 [ се=REFLEXIVE ] | V2 множе=multiply .
      clauses: 2=main
      also:
        - M V X S , L2 V2 X2 S2 / S X (M V) , L2 S2 X2 V2 / S X V , L2 S2 X2 V2 M / M S2 X V2 , L2 S X2 V
        - M (X S V / S V X) , L2 S2 X2 V2
      not: множе > множи / множимо / множити @verb-agrees
    story.1:
      say: S град=town | Vb је=AUXILIARY | V планирао=plan-verb | Vc да=LINKER сруши=demolish | O оронули=derelict стари=old мост=bridge , | L2 па=so | V2b је=AUXILIARY | S2 господин_Силва=mr-silva | V2 устао=stand-up | L3 да=so-that | V3 говори=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S ко=who>which од=of вас=you-plural | T као=as дете=child | Vb није=not+AUXILIARY | V научио=learn | Vc да=LINKER пеца=fish-verb | P с=from:са тог=that моста=bridge ?
    story.3:
      say: S он=it:он | Vb је=AUXILIARY | V био=be+PAST | C ослонац=support:ослонац | R нашој=our младости=youth , | L2 а=and:а | S2 ми=we | V2 морамо=must | V2b бити=be+INFINITIVE | C2 ослонац=support:ослонац | R2 његовој=its старости=old-age .
      clauses: 2=main
    story.4:
      say: T после=after громогласног=resounding аплауза=applause , | S неко=someone | Vb је=AUXILIARY | V питао=ask | T2 колико=how-long:колико | V2b би=CONDITIONAL | V2@verb-before-new-subject трајало=take-time | S2 планирање=plan-verb+VERBAL_NOUN поправки=repair-noun .
      clauses: 2=O
    story.5:
      say: S господин_Силва=mr-silva | Vb је=AUXILIARY | P из=from торбе=bag | V извадио=take-out>take | O педантне=meticulous нацрте=technical-drawing | O2 које=RELATIVE | V2b је=AUXILIARY+he | V2 завршио=finish+PAST | T2 двадесет=twenty година=year раније=earlier .
      clauses: 2=in-O
  questions:
    - На шта је господин Силва подсетио слушаоце? | На то како су учили да пецају. | На пешачење до школе. | На велику поплаву.
    - Шта је било у његовој торби? | Нацрти за поправку. | Фотографије његове жене. | Камен с моста.

contracts:
  title: Уговори
  patterns:
    rights-and-duties:
      name: Права и обавезе
      shape:
        - S има право да V O
        - S је дужан да V O
      notes: formal-right-with(имати_право) formal-duty-with(дужан)
      forms:
        - дужан, дужна, дужни
        - право на анонимност
    remote-condition:
      name: Одредбе за мало вероватан случај
      shape:
        - уколико S V O , S V
        - у случају M , S ће V
      notes: remote-condition-with(уколико) literary-form(уколико) preposition-takes-case(у_случају,GENITIVE)
  sentences:
    rights-and-duties.1:
      say: S закупац=tenant | V има=have>entitled | O право=right-entitlement>entitled@formal-right-with(имати_право) | Vb да=LINKER користи=use | Ob башту=garden | L2 и=and | C2 дужан=obliged@formal-duty-with(дужан) | V2 је=be | L2b да=LINKER | O2 је=it:она+ACCUSATIVE | V2b одржава=maintain .
      clauses: 2=main
      also: закупац има право да башту користи и дужан је да је одржава.
      not: и дужан је > и је дужан @clitic-second / и дужна је @adjective-agrees / и дужан @word-needed(је)
    rights-and-duties.2:
      say: S сви=all запослени=employee | C дужни=obliged>require@formal-duty-with(дужан) | V су=be | L да=LINKER | X се=REFLEXIVE | Vb придржавају=adhere | O строгих=stringent правила=rule безбедности=safety у=in лабораторији=laboratory .
      also:
        - S V C L X Vb O
        - сви су запослени дужни да се придржавају строгих правила безбедности у лабораторији.
        - сви запослени дужни су да се у лабораторији придржавају строгих правила безбедности.
        - сви запослени су дужни да се у лабораторији придржавају строгих правила безбедности.
        - C V S L X Vb O
        - у лабораторији су сви запослени дужни да се придржавају строгих правила безбедности.
      not: дужни су да > дужан су да @adjective-agrees / дужни да @word-needed(су) / дужни су за @verb-linker(да)
    rights-and-duties.3:
      say: S уговор=contract | V предвиђа=stipulate | L2 да=that-clause | O2 сваку=every фактуру=invoice+ACCUSATIVE | V2 морамо=must+we@formal-duty-with(морати) | V2b платити=pay+INFINITIVE | T2 у_року_од=within тридесет=thirty дана=day .
      clauses: 2=O
      also:
        - S V L2 V2 (V2b O2 T2) / S V L2 O2 V2 T2 V2b / S V L2 T2 V2 V2b O2
        - S V L2 (O2 T2) V2 V2b
    rights-and-duties.4:
      say: M као=as једина=sole наследница=beneficiary:наследница , | V имате=have+you:ви | O право=right-entitlement@formal-right-with(имати_право) | Vb да=LINKER прихватите=accept или=or одбијете=refuse | Ob наследство=inheritance .
      also:
        - V O Vb Ob M / V O , M , Vb Ob
        - као једина наследница, имате право да наследство прихватите или одбијете.
        - као једина наследница, имате право да одбијете или прихватите наследство.
        - имате право да као једина наследница прихватите или одбијете наследство.
    rights-and-duties.5:
      say: S сваки=every учесник=participant | V има=have | O право=right-entitlement на=on@verb-takes-preposition(право,на) анонимност=anonymity , | O2 коју=RELATIVE | V2 су=be>have | S2 истраживачи=researcher | C2 дужни=obliged>duty | V2b да=LINKER штите=protect .
      clauses: 2=in-O
      also: S V O O2 V2 C2 V2b S2
      not: на анонимност > од анонимност @verb-takes-preposition(право,на) / анонимност @word-needed(на) / на анонимности @preposition-takes-case(на,ACCUSATIVE)
    remote-condition.1:
      say: L2 уколико=if:уколико@remote-condition-with(уколико) | S2 било_која=any страна=party-contract | V2 не=not>fail-to испуни=fulfill | O2 [ своје=its:свој ] уговорне=contractual обавезе=obligation , | S уговор=agreement | T одмах=immediately | V престаје_да_важи=end-verb:престајати_да_важи .
      also: S (T V) L2 S2 V2 O2 / L2 S2 V2 O2 , (S V T / T V S) / S , L2 S2 V2 O2 , T V
      not: не испуни > не испунити / не испунила @verb-form-after(уколико,PRESENT) / испуни не @negation-before-verb
    remote-condition.2:
      say: L2 уколико=if:уколико@remote-condition-with(уколико) | V2 не=not>fail-to отплатите=repay+you:ви | O2 кредит=loan | T2 на_време=on-time , | V@verb-before-new-subject обрачунаће=accrue+FUTURE | X се=PASSIVE | S@new-subject-last додатна=additional камата=interest-money .
      also: L2 (V2 O2 T2) , V X S / V X S L2 (V2 O2 T2) / L2 (V2 O2 T2) , S V X / S V X L2 (V2 O2 T2)
      not: уколико > колико @word-for-this-sense(уколико,колико) / утолико @word-for-this-sense(уколико,утолико) / треба @remote-condition-with(уколико)
    remote-condition.3:
      say: M у=in мало_вероватном=unlikely случају=case@remote-condition-with(у_случају) спора=dispute+GENITIVE , | V@verb-before-new-subject посредоваће=mediate+FUTURE | S@new-subject-last независна=independent стручњакиња=expert:стручњакиња .
      also: M , S V / (S V) M
      not: спора > спор / спору / спором @preposition-takes-case(у_случају,GENITIVE)
    remote-condition.4:
      say: L2 уколико=if:уколико@remote-condition-with(уколико) | X2 се=REFLEXIVE | V2@verb-before-new-subject појави=arise | S2@new-subject-last [ било_каква=any:било_какав ] сумња=doubt-noun у=in>about аутентичност=authenticity слике=painting , | V вратићемо=refund-verb:вратити+FUTURE+we | O цео=whole износ=amount:износ>price .
      also: V O L2 X2 (V2 S2) / L2 X2 S2 V2 , V O
    remote-condition.5:
      say: L2 уколико=if:уколико@remote-condition-with(уколико_би) | V2b би=CONDITIONAL | S2 купци=buyer | V2 одустали=withdraw | O2 од=from:од купопродаје=sale:купопродаја , | M неповратно=irrevocably | Vb би=CONDITIONAL+they | V изгубили=forfeit | O капару=deposit .
      also: L2 V2b S2 V2 O2 , (V Vb (M O) / O Vb M V) / S2 Vb (M V O) L2 V2b V2 O2 / M Vb V O L2 V2b S2 V2 O2 / L2 V2b V2 O2 , S2 Vb M V O
    story.1:
      say: L2 пре_него_што=before | V2b је=AUXILIARY | V2 оставио=leave-behind | O2 мачку=cat | P2 код=at Мије=mia , | S господин_Силва=mr-silva | R јој=she+DATIVE | Vb је=AUXILIARY | V уручио=hand-verb | O детаљан=detailed уговор=contract .
    story.2:
      say: S мачка=cat | V има=have>entitled | O право=right-entitlement>entitled на=on кауч=sofa , | L2 а=and:а | S2 ви=you:ви | V2 сте=be | C2 дужни=obliged | V2b да=LINKER послужите=serve | O2 доручак=breakfast | T2 у=at:у пет=five .
      clauses: 2=main
    story.3:
      say: L2 уколико=if:уколико | X2 се=REFLEXIVE | V2 не=not>fail-to пробудите=wake-up+you:ви , | S мачка=cat | Vb ће=FUTURE | M без=without одлагања=delay:одлагање | V изразити=express | O своје=its:свој незадовољство=grievance .
    story.4:
      say: S Мија=mia | Vb је=AUXILIARY | M савесно=diligently | V поштовала=obey | O уговор=contract | L2 и=and | T2 целе=whole недеље=week | V2b није=not+AUXILIARY | T2b ниједном=never:ниједном | V2@verb-after-focus закаснила=late:закаснити .
      clauses: 2=main
    story.5:
      say: L2 кад=when-link | X2 се=REFLEXIVE | S2 господин_Силва=mr-silva | V2 вратио=return , | S њени=her запањени=astonished клијенти=client | V преклињали=beg | Vb су=AUXILIARY | O га=he | L3 да=LINKER | V3 продужи=prolong | O3 уговор=contract .
      clauses: 3=Ob
  questions:
    - На шта је уговор обавезивао Мију? | Да послужи доручак у пет. | Да залива башту. | Да се јавља сваке вечери.
    - Зашто су клијенти желели да се уговор продужи? | Мија је коначно била тачна. | Мија је снизила цене. | Волели су да се играју с мачком.

research:
  title: Истраживања
  patterns:
    to-what-extent:
      name: У којој мери нешто важи
      shape:
        - S V у којој мери S V
        - S V C у мери у којој V
      notes: extent-with(у_којој_мери) preposition-takes-case(у,LOCATIVE)
    denying-an-inference:
      name: Одбацивање исхитреног закључка
      shape:
        - то што S V не значи да S V
        - из тога не следи да S V
      notes: deny-inference-with(не_значи_да) action-as-noun-with(то_што)
  sentences:
    to-what-extent.1:
      say: S студија=study-noun | V испитује=examine | M2 у=in којој=which мери=extent@extent-with(у_којој_мери) | S2 недостатак=lack-noun сна=sleep-noun | V2 утиче=affect | O2 на=on когнитивне=cognitive способности=ability .
      clauses: 2=O
      also: S V M2 O2 V2 S2
      not: којој мери > која мера / којом мером @preposition-takes-case(у,LOCATIVE) / ком мери @noun-gender(мера,FEMININE)
    to-what-extent.2:
      say: T још=yet | V не=not знамо=know+we | M2 у=in којој=which мери=extent@extent-with(у_којој_мери) | S2 бука=noise | V2 омета=hinder | O2 комуникацију=communication међу=among>between китовима=whale .
      clauses: 2=O
      also: (T V) M2 (S2 V2 O2 / O2 V2 S2) / M2 S2 V2 O2 , (T V)
    to-what-extent.3:
      say: S хипотеза=hypothesis | V је=be | C корисна=useful | M само=only у=in [ оној=that:онај ] мери=extent@extent-with(у_мери_у_којој) | M2 у=in којој=RELATIVE | X2 се=PASSIVE | V2 може=can | V2b проверити=test-verb+INFINITIVE .
      clauses: 2=in-M
      also: (S V C / C V S) M M2 X2 (V2b V2)
      not: којој се може > којој може се @clitic-second / коју се може / ком се може @relative-word-form
    to-what-extent.4:
      say: V потценила=underestimate | Vb сам=AUXILIARY+i | O меру=extent>degree@extent-with(мера_у_којој) | M2 у=in којој=RELATIVE | S2 моја=my [ сопствена=own ] предубеђења=preconception | V2 могу=can | V2b да=LINKER искриве=skew | O2 резултате=result .
      clauses: 2=in-O
      also: V Vb O M2 S2 V2 O2 V2b
    to-what-extent.5:
      say: M у=in којој=which мери=extent@extent-with(у_којој_мери) | S тачност=accuracy ваших=your:ваш прогноза=forecast | V зависи=depend | O од=from:од локалних=local метеоролошких=meteorological података=data ?
      also: M V S O / M O V S / M S O V
      not: у којој мери > којој мери @word-needed(у) / до којој мери / у шта мери @fixed-expression(у_којој_мери)
    denying-an-inference.1:
      say: S корелација=correlation између=between две=two ствари=thing | V не=not значи=mean@deny-inference-with(не_значи_да) | L2 да=that-clause | S2 једна=one | V2 изазива=cause:изазивати | O2 другу=other .
      clauses: 2=O
      also: S V L2 S2 O2 V2
      not: не значи да > није значи да @negation-with(не) / не значи што @word-for-this-sense(да,што) / не значе да @verb-agrees
    denying-an-inference.2:
      say: L2 [ само=only ] то=that@action-as-noun-with(то_што) што=that-clause:што>because | S2 угледни=eminent професор=professor | V2 подржава=support | O2 [ неку=some ] теорију=theory | V не=not значи=mean@deny-inference-with(не_значи_да) | L3 да=that-clause | V3 је=be | S3 [ она=it:она ] | C3 тачна=correct .
      clauses: 2=S 3=O
      also: L2 (O2 V2 S2 / S2 O2 V2) V L3 V3 S3 C3
      not: то што > то шта / тај што / што то @fixed-expression(то_што)
    denying-an-inference.3:
      say: S промена=change-noun | V је=be | C скоро=almost неприметна=imperceptible , | L2 али=but | M2 из=from тога=that | V2 не=not следи=follow-logically@deny-inference-with(из_тога_не_следи) | L3 да=that-clause | O3 је=it:она+ACCUSATIVE | V3 можемо=can+we | V3b занемарити=ignore+INFINITIVE .
      clauses: 2=main 3=S2
      also: (S V C / C V S) , L2 (M2 V2) L3 O3 V3 V3b
    denying-an-inference.4:
      say: L2 то=that што=that-clause:што | V2b су=AUXILIARY | S2 ови=this артефакти=artifact | V2 нађени=find+PASSIVE | P2 овде=here | V не=not доказује=prove@deny-inference-with(не_доказује_да) | L3 да=that-clause | V3b су=AUXILIARY+they | P3 овде=here | V3@focus-last [ и=also:и ] направљени=make+PASSIVE .
      clauses: 2=S 3=O
      also: L2 V2b (S2 V2 P2) V L3 V3b (P3 V3)
    denying-an-inference.5:
      say: M из=from тако=so-degree>such оскудних=meager доказа=evidence | V не=not може=can@deny-inference-with(не_може_се_закључити) | X се=IMPERSONAL>one-general | Vb закључити=conclude+INFINITIVE | L2 да=that-clause | V2 је=be | S2 овај=this адитив=food-additive | C2 безопасан=harmless .
      clauses: 2=O
      also: (M X V Vb / V X (M Vb)) L2 V2 S2 C2 / L2 V2 S2 C2 V X Vb M / V X Vb L2 V2 S2 C2 M
      not: не може се > не се може @clitic-second / не могу се @word-never-changes(може_се) / није може се @negation-with(не)
    story.1:
      say: S Нина=nina | Vb је=AUXILIARY | V мерила=measure | M2 у=in ком=which степену=degree>extent | S2 боја=color | V2 утиче=influence-verb | O2 на=on понашање=behavior пчела=bee .
      clauses: 2=O
    story.2:
      say: S њени=her резултати=result | V деловали=seem | Vb су=AUXILIARY | C недвосмислено=unequivocal , | L2 јер=because | V2b је=AUXILIARY | S2 скоро=almost свака=every пчела=bee | V2 летела=fly | P2 ка=to плавом=blue цвећу=flower:цвеће поред=next-to Сарине=sara+POSSESSIVE ограде=fence .
    story.3:
      say: S чињеница=fact | L2 да=that-clause | X2 се=REFLEXIVE | P2 тамо=there | V2 окупљају=gather+they | V не=not доказује=prove | L3 да=that-clause | V3 више_воле=prefer+they | O3 плаву=blue боју=color .
      clauses: 2=in-S 3=O
    story.4:
      say: V испоставило=turn-out | X се=REFLEXIVE | L2 да=that-clause | V2b је=AUXILIARY | S2 Сарина=sara+POSSESSIVE ћеркица=daughter:ћеркица | M2 кришом=surreptitiously | V2 служила=serve:служити | R2 пчелама=bee | O2 зашећерену=sugar:зашећерен воду=water .
      clauses: 2=S
    story.5:
      say: S Нина=nina | Vb је=AUXILIARY | V преиспитала=revise | O своју=her:свој методологију=methodology | L2 и=and | P2 у=in објављеном=publish чланку=article | V2 захвалила=thank | R2 својој=her:свој најмлађој=young+SUPERLATIVE колегиници=colleague:колегиница .
      clauses: 2=main
  questions:
    - Зашто су се пчеле окупљале поред ограде? | Дете им је давало зашећерену воду. | Више су волеле плаво цвеће. | Тамо није било ветра.
    - Коме је Нина захвалила у чланку? | Сариној ћерки. | Свом професору. | Господину Силви.

diplomacy:
  title: Дипломатија
  patterns:
    softened-disagreement:
      name: Благо неслагање
      shape:
        - питам се да ли је S C
        - можда V , али S V
      notes: soften-with(питам_се) soften-with(можда) contrast-with(али)
    tactful-refusal:
      name: Тактично одбијање
      shape:
        - бојим се да V
        - радо бих V O , али S V
      notes: tactful-refusal-with(бојим_се_да) tactful-refusal-with(нажалост) tactful-refusal-with(нисмо_у_могућности)
  sentences:
    softened-disagreement.1:
      say: X уз_дужно_поштовање=with-all-due-respect , | V питам=wonder+i@soften-with(питам_се) | Xb се=REFLEXIVE | L2 да_ли=whether | V2 је=be | S2 ова=this тактика=tactic | X2 [ можда=perhaps>may ] | C2 помало=somewhat контрапродуктивна=counterproductive .
      clauses: 2=O
      also: X , V Xb L2 V2 X2 S2 C2 / V Xb , X , L2 V2 (S2 X2) C2 / V Xb L2 V2 (S2 X2) C2 , X
      not: питам се да_ли > се питам да_ли @clitic-second / питам се ако @word-for-this-sense(да_ли,ако) / питам се @word-needed(да_ли)
    softened-disagreement.2:
      say: V разумем=understand+i | O твоје=your незадовољство=frustration , | L2 али=but | V2 нисам=be+not+i | C2 сигуран=certain@soften-with(нисам_сигуран) | L3 да=that-clause | V3b је=AUXILIARY+he | V3 поступио=act | M3 из=from>because-of злобе=malice .
      clauses: 2=main 3=O2
      also: (V O) , L2 V2 C2 L3 V3b (V3 M3)
      not: нисам сигуран > не сам сигуран @negative-in-verb / нисам сигурна @form-matches-speaker / нисам сигурни @adjective-agrees
    softened-disagreement.3:
      say: M@detail-before-description сасвим=entirely>quite-possibly | V је=be | C могуће=possible>may | L2 да=that-clause | V2 си=be+you | C2 у_праву=right-person , | L3 али=but | X3@question-particle-first(зар) зар=QUESTION@soften-with(зар_не_би) | R3 нам=we+DATIVE | S3 помирљивији=conciliatory+COMPARATIVE тон=tone | V3b не=not би=CONDITIONAL | M3 више=more | V3 помогао=help ?
      clauses: 2=S 3=main
      also:
        - M V C L2 V2 C2 , L3 X3 (V3b R3) (S3 (M3 V3)) / M V C L2 V2 C2 , L3 X3 R3 S3 V3b V3 M3
        - C V L2 V2 C2 , L3 X3 (R3 S3 V3b M3 V3 / V3b R3 S3 M3 V3) ~M
    softened-disagreement.4:
      say: S [ ми=we ] | O на=on [ ту=that ] ствар=matter | V гледамо=look>see | M мало=slightly@soften-with(мало) другачије=differently , | L2 јер=because | S2 исплативост=profitability | V2 није=be+not | C2 наша=our једина=sole брига=concern .
      also:
        - S (O V M) , L2 (S2 V2 C2 / C2 V2 S2) / O S (V M) , L2 S2 V2 C2
        - ми на ту ствар гледамо мало другачије, јер исплативост није једина наша брига.
    softened-disagreement.5:
      say: X@comment-first можда=perhaps@soften-with(можда) | V грешим=mistaken:грешити+i , | L2 али=but | V2 чини=seem:чинити_се | E2 [ ми=i+DATIVE ] | X2 се=REFLEXIVE | L3 да=that-clause | S3 ове=this бројке=figure-number | V3 не=not поткрепљују=substantiate | O3 вашу=your:ваш тврдњу=claim-noun .
      clauses: 2=main 3=S2
      also:
        - X V , L2 E2 X2 V2 L3 S3 V3 O3 / X V , L2 S3 , V2 E2 X2 , V3 O3 ~L3
        - X V , L2 (V2 E2 X2 / E2 X2 V2) L3 S3 O3 V3 / V X , L2 V2 E2 X2 L3 S3 V3 O3
      not: чини ми се > чини се ми @clitic-cluster / чини ме се @experiencer-case(DATIVE) / чини ми @reflexive-verb(се)
    tactful-refusal.1:
      say: L2 иако=although | M2 веома=very | V2 ценим=appreciate+i | O2 вашу=your:ваш великодушну=generous понуду=proposition , | V бојим=fear-verb+i>regret+i@tactful-refusal-with(бојим_се_да) | X се=REFLEXIVE | L3 да=that-clause | O3 [ је=it:она+ACCUSATIVE ] | V3 морам=must+i | V3b одбити=decline+INFINITIVE .
      clauses: 3=O
      also:
        - V X L3 O3 V3 V3b , L2 M2 V2 O2 / L2 V2 O2 , V X L3 O3 V3 V3b ~M2
        - L2 O2 M2 V2 , V X L3 O3 V3 V3b
      not: бојим се да > се бојим да @clitic-second / бојим да @reflexive-verb(се) / бојим себе да @reflexive-verb(се)
    tactful-refusal.2:
      say: C жао=regret:жао | E нам=we+DATIVE | V је=be | L2 што=that-clause:што | T2 ове=this године=year | V2 нисмо=be+not+we | C2 у_могућности=able:у_могућности@tactful-refusal-with(нисмо_у_могућности) | V2b да=LINKER субвенционишемо=subsidize | O2 ваш=your:ваш фестивал=festival .
      also:
        - C E V L2 V2 (T2 C2-V2b-O2)
        - жао нам је што нисмо у могућности да ове године субвенционишемо ваш фестивал.
        - C E V L2 V2 C2 T2 V2b O2
      not: нам је > је нам @clitic-cluster / нас је @experiencer-case(DATIVE) / нам смо @fixed-expression(жао_нам_је)
    tactful-refusal.3:
      say: C дирнута=touched | V сам=be+i | M вашим=your:ваш поверењем=trust-noun , | L2 али=but | M2 радије=gladly+COMPARATIVE>prefer@tactful-refusal-with(радије_не_бих) | V2b не=not бих=CONDITIONAL+i | V2 била=be+PARTICIPLE>act | C2 посредник=intermediary .
      clauses: 2=main
      also: M V C , L2 M2 V2b V2 C2
    tactful-refusal.4:
      say: M радо=gladly@tactful-refusal-with(радо_бих) | Vb бих=CONDITIONAL+i | V уредио=edit | O антологију=anthology , | L2 али=but | E2 ми=i+DATIVE>my | V2 је=be | S2 распоред=schedule , | X2@aside-after-phrase нажалост=unfortunately , | C2 попуњен=full:попуњен .
      clauses: 2=main
      also:
        - (M Vb V O / O Vb M V) , L2 (E2 V2 (S2 X2) C2 / S2 E2 V2 X2 C2 / X2 E2 V2 S2 C2 / X2 , S2 E2 V2 C2 / E2 V2 S2 C2 , X2)
        - (M Vb V O / V Vb O M / V Vb M O) , L2 E2 V2 , X2 , (S2 C2)
      not: радо бих уредио > бих радо уредио @clitic-second / радо бих уредити @form-needed(PARTICIPLE) / радо уредио @word-needed(бих)
    tactful-refusal.5:
      say: L2 иако=although | V2 нисмо=be+not+we | C2 несклони=averse | O2 будућој=future-adj сарадњи=collaboration , | O ове=this услове=terms | X нажалост=unfortunately@tactful-refusal-with(нажалост) | V не=not можемо=can+we | Vb прихватити=accept+INFINITIVE .
      also:
        - L2 V2 C2 O2 , X (O V-Vb) / (X (O V-Vb) / O X V Vb) , L2 V2 C2 O2 / L2 V2 C2 O2 , V X Vb O
        - L2 V2 C2 O2 , (X V O Vb / V Vb O , X / O V Vb , X)
    story.1:
      say: S Омар=omar , | S2 који=RELATIVE | V2b је=AUXILIARY | O2 себе=self | V2 сматрао=consider-regard | C2 виртуозом=virtuoso на=on гитари=guitar , | V понудио=offer:понудити_се | X се=REFLEXIVE | L да=LINKER | Vb свира=play-music | T сваке=every вечери=evening | P у=in Томовом=tom+POSSESSIVE ресторану=restaurant .
      clauses: 2=in-S
    story.2:
      say: L2 иако=although | M2 веома=very | V2 ценим=value-verb+i | O2 твоју=your понуду=offer-noun , | Vb не=not бих=CONDITIONAL+i | V могао=can | Vc да=LINKER лишим=deprive | O твоју=your породицу=family | Ob твог=your друштва=companionship .
    story.3:
      say: S то=that | V је=be | C баш=very:баш пажљиво=thoughtful од=of тебе=you , | L2 али=but | X2 можда=perhaps | M2 мало=slightly | V2 прецењујеш=overestimate+you | O2 нашу=our жртву=sacrifice .
      clauses: 2=main
    story.4:
      say: S Том=tom | Vb је=AUXILIARY | T коначно=finally | V признао=confess | L2 да=that-clause | V2b су=AUXILIARY | S2 Омарове=omar+POSSESSIVE сетне=melancholy песме=song | T2 једном=once | V2 расплакале=cry:расплакати+CAUSATIVE | O2 двоје=two:двоје гостију=guest>customer .
      clauses: 2=O
    story.5:
      say: T сада=now | S Омар=omar | V свира=play-music | Tb само=only пред=before:пред затварање=closing-time , | L2 а=and:а | S2 гости=guest | X2 се=REFLEXIVE | V2 разиђу=disperse | T2 за=within:за неколико=a-few минута=minute .
      clauses: 2=main
  questions:
    - Зашто је Том испрва одбио? | Омарове песме су расплакале госте. | Омар је тражио превише новца. | Ресторан је био премали.
    - Када Омар сада свира? | Пред затварање. | У време ручка. | Само на рођенданима.

literature:
  title: Књижевност
  patterns:
    setting-a-scene:
      name: Сликање призора
      shape:
        - P V је S
        - S је V , а S је V
      notes: imperfective-for-ongoing place-first new-subject-last
    foreshadowing:
      name: Наговештај онога што долази
      shape:
        - S није ни слутио да ће S V
        - T ће S V
      notes: foreshadow-with(ће) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S језеро=lake | Vb је=AUXILIARY | V светлуцало=shimmer@imperfective-for-ongoing | P на=on месечини=moonlight , | L2 а=and:а | P2 долином=valley+INSTRUMENTAL | V2b је=AUXILIARY | V2@verb-before-new-subject одјекивало=echo-verb | S2@new-subject-last далеко=distant звоно=bell .
      clauses: 2=main
      also: (S Vb (V P) / P Vb (V S)) , L2 (P2 V2b V2 S2 / S2 (V2b V2) P2 / S2 V2b P2 V2)
      not: светлуцало > светлуцао / светлуцала @verb-agrees-gender / светлуцајући @form-needed(PAST)
    setting-a-scene.2:
      say: P на=on>at крају=end воћњака=orchard | V@verb-before-new-subject стајала=stand | Vb је=AUXILIARY | S@new-subject-last кућа=house строгог=austere изгледа=look-seem:изглед , с=with расклиманим=rickety дрвеним=wooden степеништем=staircase .
      also:
        - P Vb V S / S , V Vb P / V Vb P S
        - на крају воћњака стајала је кућа строгог изгледа, с дрвеним расклиманим степеништем.
        - на крају воћњака је стајала кућа строгог изгледа, с дрвеним расклиманим степеништем.
      not: стајала је > стајао је @verb-agrees-gender / стајати је / стојећи је @form-needed(PAST)
    setting-a-scene.3:
      say: P напољу=outside-adv | Vb је=AUXILIARY | V@verb-before-new-subject дувао=blow@imperfective-for-ongoing | S@new-subject-last олујни_ветар=gale , | L2 док=while | V2b су=AUXILIARY | X2 се=REFLEXIVE | P2 унутра=inside-adv | S2 путници=traveler | V2 збијали=huddle | P2b око=around трепераве=flicker:треперав свеће=candle .
      also:
        - (P Vb V S / S Vb V P) , L2 V2b X2 (P2 S2) V2 P2b / L2 Vb P V S , (P2 V2b X2 S2 / S2 V2b X2 P2) V2 P2b / L2 V2b X2 (P2 S2) V2 P2b , P Vb V S
        - P Vb (V S) , L2 V2b X2 (S2 V2 P2 P2b / P2 P2b V2 S2 / (P2 S2) (V2 P2b))
    setting-a-scene.4:
      say: P високо=high-adv>high изнад=over уснулог=sleep:уснуо града=town , | Pb на=on китњастом=ornate гвозденом=iron:гвозден балкону=balcony , | V@verb-before-new-subject чучала=perch | Vb је=AUXILIARY | S@new-subject-last усамљена=solitary сова=owl .
      also:
        - P , S (V Vb) Pb / S (V Vb) (P Pb) / P (V Vb) (S Pb) / (P Pb) V Vb S
        - P , Pb Vb V S / P , Pb , S (V Vb) / Pb , P , S V Vb / S Vb P V Pb
        - високо изнад уснулог града, на гвозденом китњастом балкону, чучала је усамљена сова.
    setting-a-scene.5:
      say: S плима=tide | X се=REFLEXIVE | V повлачила=ebb@imperfective-for-ongoing , | L2 а=and:а | S2 пуста=empty:пуст лука=harbor | V2 мирисала=smell | V2b је=AUXILIARY | M2 на=on со=salt .
      clauses: 2=main
      also:
        - (S X V / V X S) , L2 (S2 (V2 V2b) M2 / S2 V2b M2 V2 / M2 V2b V2 S2)
        - плима се повлачила, а пуста је лука мирисала на со.
      not: се повлачила > се повлачио @verb-agrees-gender / се повлачећи @form-needed(PAST) / повлачила @reflexive-verb(се)
    foreshadowing.1:
      say: Vb није=not+AUXILIARY+she | X@particle-before-focus(ни) [ ни=even:ни ] | V слутила=suspect:слутити>know | L2 да=that-clause | V2b ће=FUTURE@foreshadow-with(ће) | S2 та=that>this ситница=trifle | V2 променити=change | O2 ток=course-direction њеног=her живота=life .
      clauses: 2=O
      also: (Vb X V / X V Vb) L2 V2b S2 (V2 O2)
      not: ће та ситница променити > би та ситница променити @foreshadow-with(ће) / ће та ситница променило @verb-form-after(ће,INFINITIVE) / та ситница променити @word-needed(ће)
    foreshadowing.2:
      say: T годинама=year касније=later | V сетиће=remember:сетити_се+FUTURE+he@foreshadow-with(сетиће_се) | X се=REFLEXIVE | O њеног=her недокучивог=inscrutable осмеха=smile-noun | L2 и=and | T2 коначно=finally | V2 схватити=understand:схватити | O2 његово=its значење=meaning .
      clauses: 2=main
      also: (T V X O / V X (T O)) L2 (T2 V2) O2
    foreshadowing.3:
      say: S нико=nobody од=of нас=we | T тада=at-that-time | Vb није=not+AUXILIARY | V слутио=suspect:слутити@foreshadow-with(нико_није_слутио) | L2 да=that-clause | S2 блага=gentle киша=rain | V2 најављује=herald@reported-tense-stays | O2 поплаву=flood века=century .
      clauses: 2=O
      also: ((T S) Vb V / S Vb (T V)) L2 S2 V2 O2
      not: није слутио > је слутио @negative-concord(нико) / нисмо слутио @verb-agrees / не слутио @past-negation-with(није)
    foreshadowing.4:
      say: V биће=be+FUTURE@foreshadow-with(биће) | S то=it | C њихово=their последње=last заједничко=together:заједнички лето=summer | T пре=before раскола=rift између=between њихових=their породица=family .
      also:
        - T V S C
        - биће то последње њихово заједничко лето пре раскола између њихових породица.
        - биће то њихово последње заједничко лето пре раскола између породица.
        - S V C T
    foreshadowing.5:
      say: S време=time | Vb ће=FUTURE@foreshadow-with(ће) | R ми=i+DATIVE | T на_крају=eventually | V дати_за_право=vindicate , | L2 али=but | T2 те=that вечери=evening | S2 моје=my упозорење=warning | V2 дочекано=receive:дочекати+PASSIVE | V2b је=AUXILIARY | M2 [ с=with ] подсмехом=derision .
      clauses: 2=main
      also: (S Vb R (T V) / T Vb R S V) , L2 (V2b (T2 S2) V2 / T2 V2b S2 V2 / T2 S2 (V2 V2b) / S2 V2b T2 V2) M2
      not: ће ми > ми ће @clitic-cluster / ће ме @receiver-case(DATIVE) / ћу ми @verb-agrees
    story.1:
      say: S магла=fog | Vb је=AUXILIARY | V лежала=lie | P над=over:над реком=river , | L2 а=and:а | S2 једна=one утучена=forlorn прилика=figure-person | V2 седела=sit | V2b је=AUXILIARY | V3 чекајући=wait+CONVERB | O3 последњи=last аутобус=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V био=be+PAST | Vb је=AUXILIARY | S то=it | C Лео=leo , | S2 који=RELATIVE | V2b је=AUXILIARY | V2 туговао=brood | M2 због=because-of>about романа=novel | O3 који=RELATIVE | V3b је=AUXILIARY | T3 већ=already | V3@verb-before-new-subject одбило=reject | S3@new-subject-last девет=nine издавача=publisher .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: V оставио=leave-behind | Vb је=AUXILIARY+he | O рукопис=manuscript | P на=on клупи=bench , | V2 и=even:и не=not слутећи=suspect:слутити+CONVERB>know | L3 да=that-clause | V3b ће=FUTURE | R3 му=he+DATIVE | X3 се=REFLEXIVE | V3 вратити=return | T3 за=within:за недељу=week дана=day .
      clauses: 3=O2
    story.4:
      say: S возач=driver аутобуса=bus | O га=it:он | Vb је=AUXILIARY | V нашао=find , | V2 прочитао=read:прочитати | T2 преко_ноћи=overnight | L3 и=and | V3 предао=hand-verb:предати | R3 својој=his:свој ћерки=daughter , уредници=editor:уредница .
      clauses: 2=main 3=main
    story.5:
      say: S рукопис=manuscript>it | X се=REFLEXIVE | V вратио=return | M с=with уговором=contract и=and поруком=note | P2 у=in којој=RELATIVE | S2 возач=driver | V2 захтева=demand | O2 наставак=sequel .
      clauses: 2=in-M
  questions:
    - Где је Лео оставио рукопис? | На клупи. | У аутобусу. | У библиотеци.
    - Ко је била уредница? | Возачева ћерка. | Возачева жена. | Мијина пријатељица.

layers:
  title: Слојеви
  patterns:
    nested-clauses:
      name: Мисао унутар мисли
      shape: S V да S који V O V O
      notes: nested-clauses relative-after-noun clitic-second
    the-aside:
      name: Уметнута напомена
      shape: S , X , V је C
      notes: aside-after-phrase extra-information clitic-second
      forms:
        - одлука је донета → одлука, мора се рећи, донета је
        - одлука је донета → одлука је, мора се рећи, донета
  sentences:
    nested-clauses.1:
      say: V подозревам=suspect:подозревати+i | L2 да=that-clause | V2b је=AUXILIARY | S2 човек=man:човек | S3 који=RELATIVE@nested-clauses | R3 нам=we+DATIVE | V3b је=AUXILIARY | V3 продао=sell | O3 овај=this старински=antique сат=clock | V2 измислио=fabricate | O2 целу=whole причу=story о=about његовом=its пореклу=origin .
      clauses: 2=O 3=in-S2
      also: V L2 V2b O2 V2 S2 S3 R3 V3b V3 O3 / V L2 V2b S2 S3 R3 V3b V3 O3 O2 V2
      not: који нам је > који је нам @clitic-cluster / кога нам је @relative-word-form / ко нам је @relative-with(који)
    nested-clauses.2:
      say: S кустоскиња=curator:кустоскиња | Vb је=AUXILIARY | V признала=admit | L2 да=that-clause | V2 је=be | S2 ваза=vase | O3 коју=RELATIVE@nested-clauses | V3b је=AUXILIARY | S3 музеј=museum | V3 купио=buy | C2 копија=copy-imitation .
      clauses: 2=O 3=in-S2
      also: (S Vb V / V Vb S) L2 V2 (S2 O3 V3b (V3 S3) C2 / C2 S2 O3 V3b (V3 S3))
      not: коју > која / који / којој @relative-word-form
    nested-clauses.3:
      say: V@verb-first-in-question знаш=know+you | Xb ли=QUESTION | L2 да_ли=whether | V2 су=be | S2 возачи=driver | L3 чији=whose-link@nested-clauses | V3b су=AUXILIARY | X3 се=REFLEXIVE | S3 камиони=truck | T3 јуче=yesterday | V3 сударили=collide | T2 још_увек=still | P2 у=in болници=hospital ?
      clauses: 2=O 3=in-S2
      also: (V Xb / V) L2 V2 (S2 L3 V3b X3 (S3 T3 V3) T2 P2 / T2 P2 S2 L3 V3b X3 (S3 T3 V3) / S2 L3 S3 V3b X3 (T3 V3) T2 P2) ~Xb
    nested-clauses.4:
      say: C драго=glad:драго | E ми=i+DATIVE | V је=be | L2 што=that-clause:што | V2b је=AUXILIARY | S2 поглавље=chapter | O3 које=RELATIVE@nested-clauses | V3b је=AUXILIARY | S3 [ моја=my ] уредница=editor:уредница | V3 сматрала=consider-regard | C3 сувишним=superfluous | V2 постало=become | C2 омиљено=favorite | M2 међу=among читаоцима=reader .
      clauses: 3=in-S2
      also: C E V L2 V2b S2 O3 V3b S3 (V3 C3) (M2 V2 C2 / V2 (M2 C2))
    nested-clauses.5:
      say: S лекари=doctor | V упозоравају=warn:упозоравати | L2 да=that-clause | V2 су=be | S2 људи=people | S3 који=RELATIVE@nested-clauses | M3 премало=too+little-amount | V3 спавају=sleep | C2 подложнији=prone+COMPARATIVE | O2 инфекцијама=infection+DATIVE .
      clauses: 2=O 3=in-S2
      also: S V L2 V2 (S2 S3 (M3 V3) C2 O2 / O2 C2 S2 S3 (M3 V3))
      not: су људи који > људи који су @clitic-second / су људи које @relative-word-form / је људи који @verb-agrees
    the-aside.1:
      say: S одлука=decision | Vb је=AUXILIARY , | X@extra-information мора=must се=IMPERSONAL рећи=say , | V донета=make:донети+PASSIVE | M пребрзо=too+quickly и=and без=without [ икаквих=any:икакав ] консултација=consultation .
      also:
        - S , X , V Vb M / X , S Vb V M / S Vb V , X , M / S Vb V M , X
        - одлука је, мора се рећи, пребрзо и без икаквих консултација донета.
        - одлука је, мора се рећи, донета без икаквих консултација и пребрзо.
        - M Vb , X , V S
      not: мора се рећи > се мора рећи @clitic-second / мора се речено @form-needed(INFINITIVE) / морају се рећи @fixed-expression(мора_се_рећи)
    the-aside.2:
      say: S [ мој=my ] старији_брат=older-brother , | S2 који=RELATIVE@extra-information | X2 се=REFLEXIVE | X2b иначе=incidentally | V2 гнуша=abhor | O2 дугих=long говора=speech , | V говорио=speak | Vb је=AUXILIARY | T@duration-after-verb скоро=almost два=two сата=hour .
      clauses: 2=in-S
      also:
        - S , S2 X2 (X2b V2 O2) , (V Vb T / T Vb V)
        - T Vb V S , S2 X2 X2b V2 O2 / T Vb S , S2 X2 X2b V2 O2 , V
      not: говорио је > је говорио @clitic-second / говорио @word-needed(је) / говорили је @verb-agrees
    the-aside.3:
      say: S планински=mountain:планински пут=road | V је=be , | L2 као_што=as:као_што@extra-information | X2 се=REFLEXIVE | X2b вероватно=probably | V2 сећате=remember+you:ви , | T зими=in+winter | C пословично=notoriously опасан=dangerous>treacherous .
      also:
        - L2 X2 X2b V2 , S V (T C) / S V , L2 X2 X2b V2 , C T / S , L2 X2 X2b V2 , T V C / S V (T C) , L2 X2 X2b V2 / L2 X2 X2b V2 , T V S C
        - T V S , L2 X2 X2b V2 , C / T V , L2 X2 X2b V2 , S C / S V T , L2 X2 X2b V2 , C
    the-aside.4:
      say: S њена=her сличност=resemblance с=with мајком=mother , | X@aside-after-phrase [ и=and ] не=not претерујем=exaggerate+i , | M@detail-before-description заиста=really | V је=be | C невероватна=uncanny .
      also:
        - S V , X , M C / S (M V) C , X
        - њена је сличност с мајком, и не претерујем, заиста невероватна.
    the-aside.5:
      say: S наша=our метода=method , | L2 ако=if@extra-information | X2 се=IMPERSONAL>one-general | S2 [ то=it ] | V2 може=can | V2b назвати=call-name+INFINITIVE | C2 методом=method+INSTRUMENTAL , | T у_почетку=at-first | Vb је=AUXILIARY | V била=be+PAST | C прилично=rather насумична=haphazard .
      also:
        - S , L2 X2 S2 V2 V2b C2 , V Vb (T C) / S Vb , L2 X2 S2 V2 V2b C2 , T V C / T Vb S , L2 X2 S2 V2 V2b C2 , V C
        - S Vb , L2 X2 S2 V2 V2b C2 , V (T C) / (S Vb T V C / T Vb S V C) , L2 X2 S2 V2 V2b C2 / S , L2 X2 S2 C2 V2 V2b , T Vb V C
      not: у_почетку је била > је у_почетку била @clitic-second / у_почетку је био @verb-agrees-gender / у_почетку била @word-needed(је)
    story.1:
      say: S Лео=leo | X се=REFLEXIVE | V бојао=fear-verb | L2 да=that-clause | V2b ће=FUTURE | R2 му=he+DATIVE | S2 пријатељи=friend | S3 који=RELATIVE | V3b су=AUXILIARY | V3 инспирисали=inspire | O3 његове=his ликове=character-story | V2 замерити=resent | M2 због=because-of својих=their:свој портрета=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S роман=novel | Vb је=AUXILIARY , | X@extra-information мора=must се=IMPERSONAL признати=admit , | M детаљно=in-detail | V описивао=describe | O све=all њихове=their особености=idiosyncrasy .
    story.3:
      say: M на=to:на његово=his запрепашћење=consternation , | S госпођа_Новак=ms-novak , узор=model-original за=for његову=his охолу=haughty краљицу=queen , | V затражила=ask-request:затражити | Vb је=AUXILIARY | L да=LINKER | O га=he | Vc види=see .
    story.4:
      say: V мислим=think+i | L2 да=that-clause | V2 је=be | S2 краљица=queen , | O3 коју=RELATIVE | S3 сви=everyone | V3 називају=call-name:називати | C3 тешком=difficult , | C2 ваш=your:ваш једини=sole разуман=sensible лик=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T онда=then | R му=he+DATIVE | Vb је=AUXILIARY+she , | M без=without речи=word прекора=reproach , | V уручила=hand-verb | O списак=list од=of четрдесет=forty правописних=spelling:правописни грешака=mistake .
  questions:
    - Шта је госпођа Новак мислила о краљици? | Да је разумна. | Да је сурова. | Да је досадна.
    - Шта је дала Леу? | Списак грешака. | Писмо свог адвоката. | Књигу да је потпише.

near-misses:
  title: За длаку
  patterns:
    deciding-factor:
      name: Шта је пресудило
      shape:
        - да није S , S би V
        - да није било S , S би V
      notes: were-it-not-with(да_није) negation-case(GENITIVE) unreal-result-with(би)
      forms:
        - ваш савет → да није било вашег савета
    on-the-verge:
      name: Само што се није десило
      shape:
        - S је на ивици C
        - S само што није V
      notes: on-the-verge-with(на_ивици) preposition-takes-case(на_ивици,GENITIVE) empty-negative(само_што)
  sentences:
    deciding-factor.1:
      say: L2 да=if:да | V2 није=be+not@were-it-not-with(да_није) | S2 годишње=annual субвенције=subsidy+GENITIVE , | S позориште=theater | Vb би=CONDITIONAL | X се=REFLEXIVE | T одавно=long-ago | V затворило=close:затворити_се .
      also: (S Vb X (T V) / T Vb X (S V)) L2 V2 S2 / L2 V2 S2 , (S Vb X V T / T Vb X (S V)) / S Vb X , L2 V2 S2 , T V
      not: годишње субвенције > годишњу субвенцију / годишњој субвенцији @negation-case(GENITIVE) / за годишње субвенције @word-not-needed(за)
    deciding-factor.2:
      say: L2 да=if:да | V2b није=not+AUXILIARY | V2 било=be+PAST@were-it-not-with(да_није_било) | S2 вашег=your:ваш мудрог=wise савета=counsel+GENITIVE , | V потписала=sign | Vb бих=CONDITIONAL+i | O тај=that уговор=contract .
      also: (V Vb O / O Vb V) L2 V2b V2 S2 / L2 V2b V2 S2 , O Vb V
      not: било > био / била @word-never-changes(било) / било за @word-not-needed(за)
    deciding-factor.3:
      say: L2 да=if:да | V2 није=be+not@were-it-not-with(да_није) | S2 свакодневне=daily муке=drudgery+GENITIVE с=with прањем=wash:прање судова=dishes , | S мој=my посао=job | Vb би=CONDITIONAL | V био=be+PARTICIPLE | C савршен=perfect .
      also:
        - S (Vb V) C L2 V2 S2 / L2 V2 S2 , S V Vb C / S Vb , L2 V2 S2 , V C
        - да није свакодневне муке с прањем судова, мој би посао био савршен.
        - мој би посао био савршен да није свакодневне муке с прањем судова.
    deciding-factor.4:
      say: M без=without@were-it-not-with(без) изузетне=remarkable спретности=agility наше=our голманке=goalkeeper:голманка | V изгубиле=lose-game | Vb бисмо=CONDITIONAL+we | O финале=final-match .
      also: M Vb V O / V Vb O M / M O Vb V / O Vb (V M)
    deciding-factor.5:
      say: L2 да=if:да | V2 није=be+not@were-it-not-with(да_није) | S2 његове=his стидљивости=timidity+GENITIVE , | S сви=everyone | Vb би=CONDITIONAL | V знали=know | O за=for>about његов=his дар=aptitude за=for музику=music .
      also: S Vb V O L2 V2 S2 / L2 V2 S2 , (O V Vb S / O Vb (S V) / S Vb O V / V Vb S O)
      not: сви би знали > би сви знали @clitic-second / сви ће знали @unreal-result-with(би) / сви би знати @form-needed(PARTICIPLE)
    on-the-verge.1:
      say: S фирма=company | Vb је=AUXILIARY | V била=be+PAST | C на=on ивици=verge@on-the-verge-with(на_ивици) пропасти=collapse-noun | L2 кад=when-link | V2b је=AUXILIARY | S2 [ једна=one ] добротворка=philanthropist:добротворка | V2 платила=pay | O2 [ њене=its:њен ] дугове=debt .
      also: L2 V2b (S2 V2 O2 / O2 V2 S2) , S Vb V C / S Vb V C L2 V2b (O2 V2 S2 / S2 O2 V2)
      not: ивици пропасти > ивицу пропасти @location-case(LOCATIVE) / ивици пропаст @preposition-takes-case(на_ивици,GENITIVE) / ивици од пропасти @word-not-needed(од)
    on-the-verge.2:
      say: S ове=this реке=river | Vb су=AUXILIARY | T некада=formerly | V врвеле=teem | M од=from:од риба=fish | S2 које=RELATIVE | V2 су=be | T2 сада=now | C2 на=on ивици=verge@on-the-verge-with(на_ивици) изумирања=extinction .
      clauses: 2=in-M
      also:
        - (T Vb S V / S (T Vb) V / S Vb V T) M S2 V2 (T2 C2)
        - ове су реке некада врвеле од риба које су сада на ивици изумирања.
      not: изумирања > изумирање / изумирању @preposition-takes-case(на_ивици,GENITIVE) / изумрети @form-needed(VERBAL_NOUN)
    on-the-verge.3:
      say: X@on-the-verge-with(само_што_нисам) само=about-to>verge што=about-to+PART | Vb нисам=not+AUXILIARY+i@empty-negative(само_што) | V прекорила=rebuke | O [ свог=my:свој ] помоћника=assistant | L2 кад=when-link | V2b сам=AUXILIARY+i | V2 приметила=notice | O2 сопствену=own грешку=mistake .
      also: L2 V2b V2 O2 , X Vb V O
      not: само што нисам > само шта нисам / што само нисам @fixed-expression(само_што_нисам) / само што не @past-negation-with(нисам)
    on-the-verge.4:
      say: T после=after више=more година=year нагађања=conjecture , | S научници=scientist | V су=be | C на_корак=verge:на_корак@on-the-verge-with(на_корак_од) од=from:од одгонетања=unravel:одгонетање мистерије=mystery .
      also:
        - S V , T , C / S V C T / T V S C
        - после година нагађања, научници су на корак од одгонетања мистерије.
    on-the-verge.5:
      say: V била=be+PAST | Vb је=AUXILIARY+she | Mb@detail-before-description толико=so-degree:толико | C усхићена=elated | M због=because-of>by вести=news | L2 да=that-clause | V2b је=AUXILIARY+she | V2 била=be+PAST | C2 на=on ивици=verge@on-the-verge-with(на_ивици) суза=tear .
      also: (Mb Vb V C M / M Vb V Mb C / V Vb M Mb C / Mb C Vb V M) L2 V2b V2 C2
    story.1:
      say: S Том=tom | X@on-the-verge-with(само_што_није) само_што=about-to>verge | Vb није=not+AUXILIARY | V заспао=fall-asleep | L2 кад=when-link | V2b је=AUXILIARY | S2 његов=his пас=dog | V2 почео=begin | M2 хистерично=hysterically | V2c да=LINKER лаје=bark .
    story.2:
      say: V2 не=not могавши=can+CONVERB>unable | V2b да=LINKER смири=calm-verb | O2 животињу=animal , | M невољно=reluctantly | Vb је=AUXILIARY+he | V пошао=go:поћи+PAST>follow | Mb за=behind:за њом=it:она | P до=to:до ресторана=restaurant .
    story.3:
      say: P у=in кухињи=kitchen , | S опрљена=singe крпа=towel:крпа на=on врелом=hot шпорету=stove | L@on-the-verge-with(само_што_није) само_што=about-to | X се=REFLEXIVE | Vb није=not+AUXILIARY | V запалила=catch-fire .
    story.4:
      say: L2 да=if:да | V2b није=not+AUXILIARY | V2 било=be+PAST | S2 његовог=his јуначког=heroic пса=dog , | S Том=tom | Vb би=CONDITIONAL | V изгубио=lose | O све=everything .
    story.5:
      say: S херој=hero-brave | Vb је=AUXILIARY , | L@linker-after-subject међутим=however , | V занемарио=ignore | O шпорет=stove | L2 и=and | M2 чежњиво=wistfully | V2 посматрао=gaze | O2 фрижидер=refrigerator .
      clauses: 2=main
  questions:
    - Шта се замало запалило? | Крпа. | Завеса. | Јеловник.
    - Шта је заправо занимало пса? | Фрижидер. | Дим. | Мачка напољу.

economy:
  title: Језгровитост
  patterns:
    leaving-out-repeats:
      name: Изостављање онога што се понавља
      shape: S V O , а S O
      notes: repeat-left-out whereas-with(а)
    former-and-latter:
      name: Упућивање по реду
      shape:
        - први V C , а други C
        - S и S V O , односно O
      notes: former-latter-with(први,други) respectively-with(односно)
  sentences:
    leaving-out-repeats.1:
      say: S неки=some [ људи=people ] | V налазе=find:налазити | O срећу=happiness | P у=in спонтаности=spontaneity , | L2 а=and:а@repeat-left-out | S2 други=other | P2 у=in пажљиво=carefully испланираној=plan-verb:испланирати рутини=routine .
      clauses: 2=main
      also: (S (V O P) / O S V P) , L2 S2 P2
      not: други у > други су у @word-not-needed(су) / други @word-needed(у) / другима у @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S [ моја=my ] млађа_сестра=younger-sister | V има=have | O смисла=knack | M за=for науку=science , | L2 а=and:а | S2 ја=i | M2@repeat-left-out за=for кување=cooking .
      clauses: 2=main
      also: S M V O , L2 S2 M2
      not: а ја за > а мене за @subject-case(NOMINATIVE) / а ја има за @word-not-needed(има) / него ја за @word-for-this-sense(а,него)
    leaving-out-repeats.3:
      say: S први=first критичар=critic | V назвао=call-name | Vb је=AUXILIARY | O роман=novel | C лирским=lyrical+INSTRUMENTAL , | S2 други=second | C2 сентименталним=sentimental@repeat-left-out , | L3 а=and:а | S3 трећи=third | C3 заморним=tedious .
      clauses: 2=main 3=main
      also:
        - (S Vb (V O) / O Vb S V) C , S2 C2 , L3 S3 C3
        - први је критичар назвао роман лирским, други сентименталним, а трећи заморним.
        - први је критичар роман назвао лирским, други сентименталним, а трећи заморним.
      not: заморним > заморном / заморног / заморна @complement-case(INSTRUMENTAL)
    leaving-out-repeats.4:
      say: M за=for презентацију=presentation | Vb смо=AUXILIARY+we | V одвојиле=allot | O два=two сата=hour , | L2 а=and:а | M2 за=for питања=question | O2@repeat-left-out само=only десет=ten минута=minute .
      clauses: 2=main
      also: (V Vb (O M) / O Vb V M / M (Vb V) O) , L2 (M2 O2)
    leaving-out-repeats.5:
      say: V могла=can | Vb је=AUXILIARY+she | Vc да=LINKER одглуми=feign | O болест=illness | L2 да=so-that | V2b би=CONDITIONAL | V2 избегла=avoid:избећи | O2 састанак=meeting , | L3 али=but | V3b није=not+AUXILIARY+she | V3 хтела=want:хтети>choose@repeat-left-out .
      clauses: 3=main
      also:
        - L2 V2b V2 O2 , V Vb Vc O , L3 V3b V3 / V Vb Vc O L2 V2b V2 O2 , L3 V3b ~V3
        - V Vb O Vc L2 V2b V2 O2 , L3 V3b V3 / V Vb , L2 V2b V2 O2 , Vc O , L3 V3b V3
    former-and-latter.1:
      say: V имам=have+i | O мачку=cat и=and пса=dog – | S2 прва=former-first@former-latter-with(прва,други) | V2 је=be | C2 лења=lazy , | L3 а=and:а | S3 други=latter | C3 живахан=energetic .
      clauses: 2=main 3=main
      also: V O – S2 C2 , L3 S3 C3 ~V2
      not: прва > прво / први @word-agrees-with(прва,мачка) / прву @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: S главна=main зграда=building и=and анекс=annex | V имају=have | O двадесет=twenty , односно=respectively@respectively-with(односно) дванаест=twelve соба=room .
      also:
        - анекс и главна зграда имају дванаест, односно двадесет соба.
        - главна зграда и анекс имају двадесет соба, односно дванаест.
      not: односно > односни / односна / односних @word-never-changes(односно)
    former-and-latter.3:
      say: L2 ако=if | V2 морам=must+i | V2b да=LINKER бирам=choose:бирати | M2 између=between ласкања=flattery и=and искрене=candid критике=criticism , | V више_волим=prefer+i | O [ ово=this ] друго=latter@stand-in-word(ово_друго) .
      also:
        - L2 V2 V2b M2 , O V / V O , L2 V2 V2b M2
        - L2 V2 M2 V2b , (V O)
    former-and-latter.4:
      say: S њихови=their син=son и=and ћерка=daughter | V студирају=study | O зоологију=zoology , односно=respectively@respectively-with(односно) антропологију=anthropology .
      also: њихови ћерка и син студирају антропологију, односно зоологију.
      not: односно антропологију > антропологију односно @word-before-noun(односно) / односно антропологија @object-case(ACCUSATIVE) / односна антропологију @word-never-changes(односно)
    former-and-latter.5:
      say: V разматрали=consider | Vb смо=AUXILIARY+we | O [ и=both:и ] дрво=wood и=and челик=steel , | L2 али=but | V2b је=AUXILIARY | S2 само=only [ овај=this ] други=latter@stand-in-word(овај_други) | V2 био=be+PAST | C2 довољно=sufficiently издржљив=durable .
      clauses: 2=main
      also: (V Vb O / O Vb V) , L2 (S2 (V2b V2) C2 / V2b S2 V2 C2 / V2b C2 V2 S2)
    story.1:
      say: S Том=tom и=and Омар=omar | V пријавили=register>take-part | Vb су=AUXILIARY | X се=REFLEXIVE | P на=on такмичење=contest у=in кувању=cooking супе=soup , | S2 први=former-first | M2@manner-after-subject самоуверено=confidently , | L3 а=and:а | S3 други=latter | M3@manner-after-subject грешком=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Том=tom | Vb је=AUXILIARY | V донео=bring | O импозантну=formidable збирку=collection ретких=rare зачина=spice , | L2 а=and:а | S2 Омар=omar | O2@repeat-left-out једну=one једину=sole главицу=head:главица лука=onion .
      clauses: 2=main
    story.3:
      say: M на=to:на опште=everyone:општи чуђење=amazement , | S кувар=cook-noun и=and наставник=teacher | V заузели=finish-rank | Vb су=AUXILIARY | O друго=second , односно=respectively прво=first место=place .
    story.4:
      say: S Омар=omar | Vb је=AUXILIARY | V био=be+PAST | C ужаснут=aghast | L2 кад=when-link | V2b је=AUXILIARY | V2 открио=discover | L3 да=that-clause | V3b је=AUXILIARY+he | R3 судијама=judge-contest | V3 однео=carry:однети | O3 Томову=tom+POSSESSIVE резервну=spare шерпу=pot .
      clauses: 3=O2
    story.5:
      say: S Том=tom | Vb је=AUXILIARY | M великодушно=magnanimous | V прихватио=accept | O пораз=lose-game:пораз од=from:од самог=self+EMPHASIS себе=self , | L2 па=so | V2b је=AUXILIARY | S2 он=he | V2 задржао=keep | O2 медаљу=medal , | L3 а=and:а | S3 Омар=omar | O3@repeat-left-out цвеће=flower:цвеће .
      clauses: 2=main 3=main
  questions:
    - Зашто је Омар победио? | Грешком је послужио Томову супу. | Користио је ретке зачине. | Судије су обожавале лук.
    - Шта је Омар задржао? | Цвеће. | Медаљу. | Шерпу.

the-last-word:
  title: Последња реч
  patterns:
    conceding-then-returning:
      name: Уступак, па повратак на свој став
      shape:
        - S је , додуше , C , али V
        - тачно је да S V , али S V
      notes: concede-return-with(додуше,али) concede-return-with(тачно_је_да,али)
    all-the-more:
      name: Разлог који појачава тврдњу
      shape: S V утолико C што S V
      notes: all-the-more-with(утолико) fixed-pair(утолико,што) form-needed(COMPARATIVE)
  sentences:
    conceding-then-returning.1:
      say: S метода=method | V је=be , | X додуше=admittedly@concede-return-with(додуше,али) , | C застарела=outmoded , | L2 али=but | T2 и_даље=still:и_даље | V2 функционише=work-function:функционисати | M2 боље=well+COMPARATIVE | M2b од=than:од било_које=any друге=other .
      clauses: 2=main
      also: (X , S V C / S V , X , C / S V C , X) , L2 (T2 (V2 M2) / V2 T2 M2) M2b
      not: али > него @word-for-this-sense(али,него) / упркос / или @concede-return-with(додуше,али)
    conceding-then-returning.2:
      say: C тачно=true@concede-return-with(тачно_је_да,али) | V је=be | L2 да=that-clause | X2 се=PASSIVE | S2 многи=many:многи задаци=task | V2 могу=can | V2b аутоматизовати=automate+INFINITIVE , | L3 али=but | S3 људско=human расуђивање=judgment | V3 остаје=remain:остајати | C3 пресудно=paramount .
      clauses: 2=S 3=main
      also: C V L2 X2 (S2 V2 V2b / V2 (S2 V2b)) , L3 (S3 V3 C3 / C3 V3 S3)
      not: тачно је да > је тачно да @clitic-second / тачан је да @form-needed(NEUTER) / тачно је @word-needed(да)
    conceding-then-returning.3:
      say: X@comment-first можда=perhaps>may@concede-return-with(можда_јесте,али) | V јесте=be+EMPHASIS+he | C самотњак=recluse , | L2 али=but | T2 никада=never | V2b није=not+AUXILIARY+he | V2 одбио=refuse | V2c да=LINKER помогне=help | R2 комшији=neighbor .
      clauses: 2=main
      also: (X V) C , L2 ((T2 V2b) V2 (V2c R2) / R2 T2 V2b V2 V2c)
    conceding-then-returning.4:
      say: V признајем=concede+i@concede-return-with(признајем,али) | L2 да=that-clause | V2b си=AUXILIARY+you | V2 био=be+PAST | C2 уморан=tired , | L3 али=but | S3 то=that | V3 не=not оправдава=excuse-verb | O3 [ твоје=your ] омаловажавајуће=disparaging примедбе=remark .
      clauses: 2=O 3=main
      also: V L2 V2b (V2 C2) , L3 S3 (V3 O3) / V , V2 V2b C2 , L3 S3 V3 O3 ~L2
      not: да си био > да био си @clitic-second / си био @word-needed(да) / да си била @form-matches-listener
    conceding-then-returning.5:
      say: X@comment-first наравно=of-course@concede-return-with(наравно,али) да=that-clause | Vb смо=AUXILIARY+we | V имали=have | O [ своје=our:свој ] недоумице=qualm , | L2 али=but | V2@verb-before-new-subject остаје=remain:остајати | S2 чињеница=fact | L3 да=that-clause | V3b је=AUXILIARY | S3 план=plan | V3 успео=succeed .
      clauses: 2=main 3=in-S2
      also:
        - X Vb V O , L2 (S2 V2) L3 V3b (S3 V3)
        - наравно, имали смо своје недоумице, али остаје чињеница да је план успео.
        - имали смо, наравно, своје недоумице, али остаје чињеница да је план успео.
    all-the-more.1:
      say: S њен=her успех=success | V је=be | C утолико=all-the-more@all-the-more-with(утолико) изузетнији=remarkable+COMPARATIVE | L2 што=because:што | V2b није=not+AUXILIARY+she | V2 имала=have | O2 на=on кога=anyone:ко>nobody | L2b да=LINKER | X2 се=REFLEXIVE | V2c угледа=emulate .
      also:
        - њен је успех утолико изузетнији што није имала на кога да се угледа.
        - њен успех утолико је изузетнији што није имала на кога да се угледа.
        - утолико је изузетнији њен успех што није имала на кога да се угледа.
        - утолико је њен успех изузетнији што није имала на кога да се угледа.
      not: изузетнији > изузетан / најизузетнији @form-needed(COMPARATIVE) / изузетнија @adjective-agrees
    all-the-more.2:
      say: S тишина=silence | Vb је=AUXILIARY | V била=be+PAST | C утолико=all-the-more@all-the-more-with(утолико) језивија=unnerving+COMPARATIVE | L2 што=because:што | V2b је=AUXILIARY | S2 кућа=house | V2 била=be+PAST | C2 пуна=full деце=child .
      also:
        - (C Vb V S / S Vb C V) L2 V2b S2 V2 C2
        - утолико је тишина била језивија што је кућа била пуна деце.
        - тишина је утолико била језивија што је кућа била пуна деце.
      not: што > шта / да / него @fixed-pair(утолико,што)
    all-the-more.3:
      say: O вашу=your:ваш посету=visit-noun | V ценим=value-verb+i | M утолико=all-the-more@all-the-more-with(утолико_више) више=more | L2 што=because:што | V2 сте=be+you:ви | C2 тако=so-degree заузети=busy .
      also: (O V M) L2 V2 C2
      not: утолико више > утолико много / утолико највише @form-needed(COMPARATIVE) / уколико више @word-for-this-sense(утолико,уколико)
    all-the-more.4:
      say: S грешка=mistake | V је=be | C утолико=all-the-more@all-the-more-with(утолико) ироничнија=ironic+COMPARATIVE | L2 што=because:што | X2 се=REFLEXIVE | V2 појављује=appear:појављивати_се | P2 у=in књизи=book о=about тачности=accuracy .
      also:
        - утолико је грешка ироничнија што се појављује у књизи о тачности.
        - утолико је ироничнија грешка што се појављује у књизи о тачности.
        - S V C L2 X2 P2 V2
    all-the-more.5:
      say: S ова=this библиотека=library | E нам=we+DATIVE | V је=be | C утолико=all-the-more@all-the-more-with(утолико) потребнија=necessary+COMPARATIVE>need | L2 што=because:што | P2 у=in близини=vicinity | V2 нема=not+have>not+exist | O2@existing-thing-after-verb друге=other .
      also:
        - S E V C L2 (P2 V2 O2)
        - ова нам је библиотека утолико потребнија што у близини нема друге.
        - утолико нам је потребнија ова библиотека што у близини нема друге.
        - ова библиотека утолико нам је потребнија што у близини нема друге.
    story.1:
      say: T десет=ten година=year после=after доласка=arrive:долазак у=in град=town , | S Мија=mia | Vb је=AUXILIARY | V позвала=invite | O све=all своје=her:свој пријатеље=friend | P на=to:на вечеру=dinner .
    story.2:
      say: X додуше=admittedly , | T често=often | Vb сте=AUXILIARY+you-plural | V морали=must | L да=LINKER | O ме=i+ACCUSATIVE | Vc чекате=wait , | L2 али=but | T2 вечерас=tonight | V2b сам=AUXILIARY+i | V2 стигла=arrive | C2 прва=first .
      clauses: 2=main
    story.3:
      say: S ваше=your:ваш пријатељство=friendship | V је=be | C утолико=all-the-more драгоценије=precious+COMPARATIVE | L2 што=because:што | V2b сам=AUXILIARY+i | P2 овамо=here:овамо | V2 дошла=come | C2 као=as странац=stranger .
    story.4:
      say: M по=by:по прећутном=tacit договору=agreement:договор , | S нико=nobody | Vb није=not+AUXILIARY | V поменуо=mention | L2 да=that-clause | E2 јој=she+DATIVE>her | V2b је=AUXILIARY | S2 Лео=leo | V2 померио=set-clock | O2 сат=watch-noun | M2 један=one час=hour:час унапред=ahead .
      clauses: 2=O
    story.5:
      say: X@comment-first можда=perhaps>may | V нисте=be+not+you:ви | T@partial-denial-with(нисте_увек) увек=always | C тачни=punctual , | Xb драга=dear Мија=mia+VOCATIVE , | L2 али=but | T2 увек=always | O2 вас=you:ви+ACCUSATIVE | V2b је=AUXILIARY | V2 вредело=worth:вредети | V2c чекати=wait+INFINITIVE>wait-noun .
      clauses: 2=main
  questions:
    - Шта је Мија славила? | Десет година у граду. | Свој рођендан. | Отварање новог студија.
    - Зашто је стигла прва? | Лео јој је померио сат. | Дошла је таксијем. | Остали су се изгубили.
