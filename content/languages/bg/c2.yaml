understatement:
  title: Меко казано
  patterns:
    double-negative:
      name: Казваме „да“, като отричаме обратното
      shape:
        - S не е не+C
        - S не е лишен от …
      notes: double-negative understatement-with(не_е_лишен_от)
      forms: възможен → невъзможен → не е невъзможен
    dry-irony:
      name: Суха ирония
      shape:
        - S едва ли е C
        - S е всичко друго , но не и C
      notes: understatement-with(едва_ли) far-from-with(всичко_друго_…_но_не_и) understatement-with(не_е_точно)
  sentences:
    double-negative.1:
      say: V не=not е=be | C необичайно=unusual@double-negative | S2 цените=price+PLURAL+DEFINITE | V2 да=LINKER се=REFLEXIVE колебаят=fluctuate | T2 по=at:по това=this време=time на=of годината=year+DEFINITE .
      clauses: 2=S
      also:
        - T2 V C S2 V2 / V C (T2 S2) V2 / V C V2 S2 T2
        - S2 V2 T2 V C
      not: не е необичайно > е не необичайно @negation-before-verb / не необичайно @word-needed(е) / не е необичайни @form-needed(NEUTER)
    double-negative.2:
      say: S предложението=proposal+DEFINITE Ви=your:Ви+POLITE | V не=not е=be | C лишено=deprive+PASSIVE>without@double-negative от=of:от достойнства=merit+PLURAL , | L2 но=but | V2 се=REFLEXIVE нуждае=need:нуждая_се | O2 от=of:от по-реалистичен=realistic+more бюджет=budget .
      clauses: 2=main
      also: предложението Ви не е без достойнства, но се нуждае от по-реалистичен бюджет.
      not: лишено от > лишено без / лишено на @verb-takes-preposition(лишен,от) / лишена от @adjective-agrees
    double-negative.3:
      say: S помирението=reconciliation+DEFINITE между=between двете=two+DEFINITE семейства=family+PLURAL | V не=not е=be | C невъзможно=impossible@double-negative | T дори=even сега=now .
      also: (T S) V C / T V C S / V C S T
      not: не е невъзможно > не е невъзможен @adjective-agrees / няма е невъзможно @negation-with(не) / не невъзможно @word-needed(е)
    double-negative.4:
      say: V не=not мога=can+i да=LINKER кажа=say , | L2 че=that-clause | V2 не=not@double-negative изпитвам=feel:изпитвам+i | O2 носталгия=nostalgia по=for:по студентските=student:студентски+DEFINITE [ си=own:си>my ] години=year+PLURAL .
      clauses: 2=O
    double-negative.5:
      say: S рисковете=risk+PLURAL+DEFINITE на=of [ едно=one+INDEFINITE ] толкова=so-degree>such изнурително=arduous пътешествие=journey | V не=not са=be | E@clitic-cluster ни=we+DATIVE | C непознати=familiar:непознат+NEGATIVE>unaware@double-negative .
      also: V E C S
    dry-irony.1:
      say: S загубата=loss+DEFINITE>lose на=of три=three чадъра=umbrella за=in:за една=one седмица=week | X едва_ли=hardly-ironic@understatement-with(едва_ли) | V е=be | C доказателство=proof за=for безпогрешна=infallible памет=memory .
      also: X S V C
      not: едва_ли > едва @word-for-this-sense(едва_ли,едва) / едва дали / едва или @fixed-expression(едва_ли)
    dry-irony.2:
      say: S хотелът=hotel+DEFINITE ни=our:ни между=between летището=airport+DEFINITE и=and магистралата=highway+DEFINITE | V беше=be+PAST | C всичко=everything>anything-but@far-from-with(всичко_друго_…_но_не_и) [ друго=other ] , но=but не=not [ и=also:и ] спокоен=tranquil .
      also: хотелът ни между магистралата и летището беше всичко друго, но не и спокоен.
      not: но не и спокоен > но и спокоен @word-needed(не) / но не и спокойна @adjective-agrees / но няма и спокоен @negation-with(не)
    dry-irony.3:
      say: X@comment-first съдейки_по=judging-by съобщението=message+DEFINITE ти=your:ти , | S краткостта=brevity+DEFINITE | V не=not е=be | Xb точно=exactly@understatement-with(не_е_точно) | C най-силната=strong-point+SUPERLATIVE ти=your:ти страна=side>strong-point .
      also:
        - S V Xb C , X / S , X , V Xb C
        - съдейки по съобщението ти, краткостта не ти е точно най-силната страна.
    dry-irony.4:
      say: S два=two моркова=carrot и=and [ един=one ] студен=cold картоф=potato | X едва_ли=hardly-ironic@understatement-with(едва_ли) | V са=be | C пищна=opulent вечеря=dinner .
      also:
        - X S V C
        - един студен картоф и два моркова едва ли са пищна вечеря.
      not: едва_ли са > едва са @word-for-this-sense(едва_ли,едва) / едва_ли @word-needed(са) / едва_ли сме @verb-agrees
    dry-irony.5:
      say: S обяснението=explanation+DEFINITE ѝ=her:ѝ , | C2@extra-information пълно=full с=with технически=technical жаргон=jargon , | V беше=be+PAST | C всичко=everything>anything-but@far-from-with(всичко_друго_…_но_не_и) [ друго=other ] , но=but не=not [ и=also:и ] полезно=helpful | E за=for [ един=one+INDEFINITE ] начинаещ=beginner .
      clauses: 2=in-S
      also: C2 , S V C E / E S , C2 , V C / S , C2 , E V C
    story.1:
      say: T след=after часове=hour+PLURAL усърден=painstaking труд=work-noun:труд | S Омар=omar | V поднесе=serve+PAST | R на=to Сара=sara | O напълно=completely черна=black торта=cake за=for рождения=birthday+DEFINITE ѝ=her:ѝ ден=day>birthday .
    story.2:
      say: X едва_ли=hardly-ironic | V е=be | C шедьовър=masterpiece , | L2 но=but | S2 средата=middle+DEFINITE | V2 не=not е=be | C2 съвсем=wholly>entirely лишена=deprive+PASSIVE>without от=of:от вкус=flavor .
      clauses: 2=main
    story.3:
      say: M възмутен=indignant , | S Омар=omar | V се=REFLEXIVE опита=try+PAST | Vb да=LINKER отреже=cut:отрязвам | O парче=slice | L2 и=and | S2 ножът=knife+DEFINITE | V2 се=REFLEXIVE счупи=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T тогава=then:тогава | V пристигна=arrive+PAST | S Том=tom | M с=with безупречна=impeccable торта=cake , | O2 която=RELATIVE | S2 Сара=sara | V2 беше=PAST_PERFECT поръчала=order | T2 седмица=week по-рано=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T след=after десет=ten години=year+PLURAL брак=marriage , | X скъпи=dear+VOCATIVE , | S това=this бедствие=calamity | V не=not беше=be+PAST | C съвсем=wholly неочаквано=unexpected .
  questions:
    - Какво стана, когато Омар се опита да отреже парче? | Ножът се счупи. | Чинията падна. | Той си поряза пръста.
    - Защо Том донесе торта? | Сара я беше поръчала. | Омар беше потърсил помощ. | Беше останала в ресторанта.

speeches:
  title: Речи
  patterns:
    rhetorical-question:
      name: Въпрос, който не чака отговор
      shape:
        - кой от нас не е V+л ?
        - нима S V ?
      notes: rhetorical-question question-particle-first(нима)
    balanced-opposites:
      name: Уравновесяваме две противоположности
      shape:
        - S V , а S V
        - V не за да V , а за да V
      notes: parallel-halves whereas-with(а)
  sentences:
    rhetorical-question.1:
      say: S кой=who@rhetorical-question от=of:от>among нас=we | T [ никога=never ] | V не=not се=REFLEXIVE е=AUXILIARY поддавал=succumb+PARTICIPLE | O на=to изкушението=temptation+DEFINITE | V2 да=LINKER отложи=postpone | O2 трудна=difficult задача=task ?
      clauses: 2=in-O
      also: S V T O V2 O2
      not: не се е > не е се @word-before-word(се,е) / се е @negative-concord(никога) / се не е @word-before-word(не,се)
    rhetorical-question.2:
      say: O какво=what@rhetorical-question | V ще=FUTURE [ си=REFLEXIVE ] помислят=think:помислям | Ob за=about нас=we | S потомците=posterity+DEFINITE , | L2 ако=if | V2 пропилеем=squander+we | O2 всичко=everything , | O3 което=RELATIVE | V3 сме=AUXILIARY+we наследили=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - (O V S Ob / S O V Ob) , L2 V2 O2 , O3 V3 / L2 V2 O2 , O3 V3 , O V (Ob S)
        - L2 V2 O2 , O3 V3 , S O V Ob
    rhetorical-question.3:
      say: C каква=what:какъв@rhetorical-question | V е=be | S ползата=use-benefit+DEFINITE от=from големия=great-degree+DEFINITE талант=talent | M без=without упоритостта=tenacity+DEFINITE | V2 да=LINKER завършиш=finish | O2 работата=work-noun+DEFINITE ?
      clauses: 2=in-M
      also: M V2 O2 C V S
    rhetorical-question.4:
      say: M как=how@rhetorical-question | V бих=CONDITIONAL+i могла=can | Vb да=LINKER търпя=condone | O такова=such коравосърдечно=callous поведение=behavior | L2 и=and | X2 въпреки_това=nevertheless | V2 да=LINKER се=REFLEXIVE>self наричам=call-name | C2 лекарка=doctor:лекарка ?
      clauses: 2=main
      also: M V V2 C2 L2 X2 Vb O / M V Vb O L2 V2 (X2 C2)
      not: бих могла > бих ли могла @word-not-needed(ли) / бих мога @verb-form-after(бих,PARTICIPLE) / бих могъл @form-matches-speaker
    rhetorical-question.5:
      say: X@question-particle-first(нима) нима=really:нима+QUESTION@rhetorical-question | Xb [ наистина=really ] | V вярвате=believe+you-plural , | L2 че=that-clause | S2 чистата=clean+DEFINITE вода=water | V2 е=be | C2 просто=simply>only стока=commodity като=like-similar всяка=every>any друга=other ?
      clauses: 2=O
      also:
        - X V Xb , L2 S2 V2 C2
        - нима наистина вярвате, че чистата вода просто е стока като всяка друга?
      not: нима наистина > няма наистина @word-for-this-sense(нима,няма) / нима дали наистина @word-not-needed(дали) / нима сте наистина @word-not-needed(сте)
    balanced-opposites.1:
      say: S доверието=trust-noun+DEFINITE | V се=PASSIVE гради=build | T@duration-after-verb с=with>during години=year+PLURAL , | L2 а=but:а@parallel-halves | V2@verb-after-linker се=PASSIVE губи=lose:губя | T2@duration-after-verb за=in:за секунди=second-time+PLURAL .
      clauses: 2=main
      also: (S V T / S T V / T V S) , L2 (V2 T2)
      not: а се губи > а губи @word-needed(се) / а се губят @verb-agrees / отколкото се губи @whereas-with(а)
    balanced-opposites.2:
      say: S славата=fame+DEFINITE | V е=be | C шумна=loud и=and мимолетна=ephemeral , | L2 а=whereas:а@parallel-halves | S2 истинското=genuine+DEFINITE приятелство=friendship | V2 [ е=be ] | C2 тихо=quiet и=and трайно=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - славата е мимолетна и шумна, а истинското приятелство е трайно и тихо.
        - славата е мимолетна и шумна, а истинското приятелство е тихо и трайно.
        - славата е шумна и мимолетна, а истинското приятелство е трайно и тихо.
    balanced-opposites.3:
      say: V дошли=come+PARTICIPLE сме=AUXILIARY+we | L2 не=not [ за=for>so-that ] да=LINKER | V2 оплакваме=lament | O2 миналото=past-noun+DEFINITE , | L3 а=but-rather@parallel-halves [ за=for>so-that ] да=LINKER | V3 се=REFLEXIVE подготвим=prepare:подготвям | O3 за=for бъдещето=future+DEFINITE .
      clauses: 3=beside-2
      also:
        - не сме дошли, за да оплакваме миналото, а за да се подготвим за бъдещето.
        - дошли сме, за да се подготвим за бъдещето, а не за да оплакваме миналото.
      not: а > отколкото / нито / освен @fixed-pair(не,а)
    balanced-opposites.4:
      say: P в=in самотата=solitude+DEFINITE | V се=REFLEXIVE научих=learn+PAST+i | Vb да=LINKER разбирам=understand | O себе_си=self , | L2 а=and:а@parallel-halves | P2 сред=among хората=people+DEFINITE>companionship | V2 [ се=REFLEXIVE научих=learn+PAST+i ] | V2b да=LINKER разбирам=understand | O2 другите=other+PLURAL+DEFINITE .
      clauses: 2=main
      also:
        - научих се да разбирам себе си в самотата, а сред хората се научих да разбирам другите.
        - P V Vb O , L2 P2 – O2 ~V2b
    balanced-opposites.5:
      say: M с=with всеки=every нов=new приятел=friend | S скърбите=sorrow+PLURAL+DEFINITE ни=our:ни | V намаляват=diminish , | L2 а=and:а@parallel-halves | S2 радостите=joy+PLURAL+DEFINITE [ ни=our:ни ] | V2 се=REFLEXIVE множат=multiply .
      clauses: 2=main
      also: S V , L2 S2 V2 M / S V M , L2 S2 V2 / M S2 V2 , L2 S V
      not: се множат > множат се @pronoun-before-verb / се множи @verb-agrees / си множат @reflexive-verb(се)
    story.1:
      say: S градът=town+DEFINITE | V планираше=plan-verb+IMPERFECT | Vb да=LINKER събори=demolish | O порутения=derelict+DEFINITE стар=old мост=bridge , | L2 затова=so | S2 господин_Силва=mr-silva | V2 стана=stand-up+PAST | V3 да=LINKER>so-that говори=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S кой=which от=of:от вас=you-plural | T като=as дете=child | V не=not се=REFLEXIVE е=AUXILIARY учил=learn:уча_се+PARTICIPLE | Vb да=LINKER лови_риба=fish-verb | P от=from този=this>that мост=bridge ?
    story.3:
      say: S той=it:той | O ни=we+ACCUSATIVE | V крепеше=support:крепя+IMPERFECT | T в=in нашата=our+DEFINITE младост=youth , | L2 а=and:а | S2 ние=we | V2 трябва=must да=LINKER го=it:той+ACCUSATIVE подкрепим=support | T2 в=in неговата=its+DEFINITE старост=old-age .
      clauses: 2=main
    story.4:
      say: T след=after бурните=resounding+DEFINITE аплодисменти=applause | S някой=someone | V попита=ask:попитвам+PAST | O2 колко_време=how-long | V2 ще=FUTURE отнеме=take-time | S2 планирането=plan-verb+VERBAL_NOUN на=of ремонта=repair-noun+DEFINITE .
      clauses: 2=O
    story.5:
      say: S господин_Силва=mr-silva | V извади=take-out+PAST>take | P от=from чантата=bag+DEFINITE си=own:си>his | O прецизните=meticulous+DEFINITE чертежи=technical-drawing+PLURAL , | O2 които=RELATIVE | V2 беше=PAST_PERFECT+he завършил=finish | T2 двайсет=twenty години=year+PLURAL по-рано=earlier .
      clauses: 2=in-O
  questions:
    - Какво припомни господин Силва на слушателите си? | Как са се учили да ловят риба. | Как са ходили пеша на училище. | Едно голямо наводнение.
    - Какво имаше в чантата му? | Чертежи за ремонта. | Снимки на съпругата му. | Камък от моста.

contracts:
  title: Договори
  patterns:
    rights-and-duties:
      name: Права и задължения
      shape:
        - S има право да V
        - S е длъжен да V
      notes: formal-right-with(има_право) formal-duty-with(длъжен) adjective-agrees
      forms: длъжен, длъжна, длъжни
    remote-condition:
      name: Предвиждаме малко вероятен случай
      shape:
        - в случай че S V , S V
        - в случай на … S V
      notes: remote-condition-with(в_случай_че) present-for-future
  sentences:
    rights-and-duties.1:
      say: S наемателят=tenant+DEFINITE | V има=have право=right-entitlement>entitled@formal-right-with(има_право) | Vb да=LINKER използва=use | O градината=garden+DEFINITE | L2 и=and | V2 е=be | C2 длъжен=obliged@formal-duty-with(длъжен) | V2b да=LINKER я=it:тя+ACCUSATIVE поддържа=maintain .
      clauses: 2=main
      also: наемателят е длъжен да поддържа градината и има право да я използва.
      not: е длъжен > е длъжна @adjective-agrees / има длъжен @formal-duty-with(е_длъжен) / длъжен @word-needed(е)
    rights-and-duties.2:
      say: S всички=all служители=employee+PLURAL | V са=be | C длъжни=obliged>require@formal-duty-with(длъжни) | Vb да=LINKER спазват=adhere | O строгите=stringent+DEFINITE правила=rule+PLURAL за=for безопасност=safety | P в=in лабораторията=laboratory+DEFINITE .
      also:
        - (P S) V C Vb O
        - S V C (Vb P) O
      not: длъжни да > длъжен да @adjective-agrees / длъжни @word-needed(да) / длъжни че @verb-linker(да)
    rights-and-duties.3:
      say: S договорът=contract+DEFINITE | V предвижда=stipulate@formal-duty-with(предвижда) , | L2 че=that-clause | V2 трябва=must | V2b да=LINKER плащаме=pay+we | O2 всяка=every фактура=invoice | T2 в_срок_от=within:в_срок_от тридесет=thirty дни=day+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 (T2 V2 V2b O2 / V2 T2 V2b O2 / O2 V2 V2b T2)
        - S V , L2 V2 V2b T2 O2
        - S V (V2b O2 T2 / T2 V2b O2 / O2 V2b T2 / V2b T2 O2) ~L2 ~V2
    rights-and-duties.4:
      say: M като=as единствена=sole наследница=beneficiary:наследница | S [ Вие=you:Вие+POLITE ] | V имате=have право=right-entitlement@formal-right-with(имате_право) | Vb да=LINKER приемете=accept | O наследството=inheritance+DEFINITE | L2 или=or | V2 да=LINKER се=REFLEXIVE откажете=refuse | O2 от=from него=it .
      clauses: 2=main
      also:
        - S , M , V Vb O L2 V2 O2 / S V Vb O L2 V2 O2 M
        - като единствена наследница Вие имате право да приемете или да се откажете от наследството.
    rights-and-duties.5:
      say: S всеки=every участник=participant | V има=have | O право=right-entitlement@formal-right-with(има_право_на) на=to анонимност=anonymity , | O2 което=RELATIVE | S2 изследователите=researcher+PLURAL+DEFINITE | V2 са=be | C2 длъжни=obliged>duty@formal-duty-with(длъжни) | V2b да=LINKER защитават=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 C2 V2b S2
      not: право на > право към / право до @verb-takes-preposition(имам_право,на) / право @word-needed(на)
    remote-condition.1:
      say: L2 в_случай=in-case>if@remote-condition-with(в_случай_че) че=that-clause | S2 някоя=some:някой>any от=of:от страните=party-contract+PLURAL+DEFINITE | V2 не=not>fail-to изпълни=fulfill | O2 договорните=contractual+DEFINITE си=own:си>its задължения=obligation+PLURAL , | S споразумението=agreement+DEFINITE | V се=PASSIVE прекратява=end-verb:прекратявам | T незабавно=immediately:незабавно .
      also:
        - L2 S2 V2 O2 , S T V / S (V T) , L2 S2 V2 O2
        - в случай че някоя от страните не си изпълни договорните задължения, споразумението се прекратява незабавно.
      not: в_случай че > в_случай @word-needed(че) / в_случай на / в_случай дали @fixed-expression(в_случай_че)
    remote-condition.2:
      say: L2 в_случай_че=in-case>if@remote-condition-with(в_случай_че) | V2 не=not>fail-to погасите=repay+you:Вие | O2 заема=loan+DEFINITE | T2 в_срок=on-time:в_срок , | V@verb-before-new-subject ще=FUTURE се=PASSIVE начисли=accrue | S@new-subject-last допълнителна=additional лихва=interest-money .
      also: L2 V2 (O2 T2) , (V S) / (V S) , L2 V2 (O2 T2)
      not: не погасите > не ще погасите @present-for-future / да не погасите @word-not-needed(да) / погасите не @negation-before-verb
    remote-condition.3:
      say: M в=in малко_вероятния=unlikely+DEFINITE случай=case@remote-condition-with(в_случай_на) на=of спор=dispute | V@verb-before-new-subject ще=FUTURE посредничи=mediate | S@new-subject-last независим=independent експерт=expert .
      also: M S V / (S V) M
    remote-condition.4:
      say: L2 в_случай_че=in-case>if@remote-condition-with(в_случай_че) | V2@verb-before-new-subject възникне=arise | S2@new-subject-last съмнение=doubt-noun относно=about:относно автентичността=authenticity+DEFINITE на=of картината=painting+DEFINITE , | V ще=FUTURE възстановим=refund-verb+we | O цялата=whole+DEFINITE сума=amount:сума>price .
      also: V O , L2 V2 S2 / L2 S2 V2 , V O
      not: възникне > да възникне @word-not-needed(да) / би възникне @word-not-needed(би) / възникнат @verb-agrees
    remote-condition.5:
      say: L2 ако=if | S2 купувачите=buyer+PLURAL+DEFINITE | X2 [ евентуално=perhaps:евентуално@remote-condition-with(ако_евентуално) ] | V2 се=REFLEXIVE оттеглят=withdraw | O2 от=from сделката=sale:сделка+DEFINITE , | V биха=CONDITIONAL+they загубили=lose>forfeit | M безвъзвратно=irrevocably | O капарото=deposit+DEFINITE [ си=own:си>their ] .
      also: L2 (S2 X2) V2 O2 , (V M O / M V O / V O M) / S2 (V M O / M V O / V O M) , L2 X2 V2 O2 / L2 X2 V2 O2 , S2 (V M O / M V O / V O M)
    story.1:
      say: L2 преди=before да=LINKER | V2 остави=leave-behind | O2 котката=cat+DEFINITE си=own:си>his | P2 при=with:при Мия=mia , | S господин_Силва=mr-silva | R ѝ=she+DATIVE | V връчи=hand-verb+PAST | O подробен=detailed договор=contract .
    story.2:
      say: S котката=cat+DEFINITE | V има=have право=right-entitlement>entitled | O на=to дивана=sofa+DEFINITE , | L2 а=and:а | S2 Вие=you:Вие+POLITE | V2 сте=be | C2 длъжна=obliged | V2b да=LINKER поднасяте=serve | O2 закуската=breakfast+DEFINITE | T2 в=at пет=five .
      clauses: 2=main
    story.3:
      say: L2 в_случай_че=in-case>if | V2 не=not>fail-to се=REFLEXIVE събудите=wake-up+you:Вие , | S котката=cat+DEFINITE | T незабавно=immediately:незабавно>without+delay | V ще=FUTURE изрази=express | O недоволството=grievance+DEFINITE си=own:си>its .
    story.4:
      say: S Мия=mia | M прилежно=diligently | V се=REFLEXIVE подчини=obey+PAST | L2 и=and | T2 цяла=whole седмица=week | V2 не=not закъсня=late:закъснявам+PAST | T2b нито_веднъж=never:нито_веднъж .
      clauses: 2=main
    story.5:
      say: L2 когато=when-link | S2 господин_Силва=mr-silva | V2 се=REFLEXIVE върна=return+PAST , | S смаяните=astonished+DEFINITE ѝ=her:ѝ клиенти=client+PLURAL | O го=he+ACCUSATIVE | V умоляваха=beg+IMPERFECT | V3 да=LINKER удължи=prolong | O3 договора=contract+DEFINITE .
      clauses: 3=Ob
  questions:
    - Какво изискваше договорът от Мия? | Да поднася закуската в пет. | Да полива градината. | Да се обажда всяка вечер.
    - Защо клиентите искаха договорът да продължи? | Мия най-сетне беше точна. | Мия беше намалила цените си. | Обичаха да си играят с котката.

research:
  title: Изследвания
  patterns:
    to-what-extent:
      name: Доколко нещо е вярно
      shape:
        - S V доколко S V
        - до каква степен S V ?
        - S е C дотолкова , доколкото S V
      notes: extent-with(доколко) extent-with(до_каква_степен) fixed-pair(дотолкова,доколкото)
    denying-an-inference:
      name: Отхвърляме прибързан извод
      shape:
        - това , че S V , не означава , че S V
        - от това не следва , че S V
      notes: deny-inference-with(не_означава) deny-inference-with(не_следва) that-clause-with(че)
  sentences:
    to-what-extent.1:
      say: S изследването=study-noun+DEFINITE | V разглежда=examine | M2@opener-first(доколко) доколко=how-much:доколко>extent@extent-with(доколко) | S2 липсата=lack-noun+DEFINITE на=of сън=sleep-noun | V2 влияе=affect | O2 върху=on:върху познавателните=cognitive+DEFINITE способности=ability+PLURAL .
      clauses: 2=O
      also: S V M2 V2 (S2 O2)
      not: доколко > доколкото @word-for-this-sense(доколко,доколкото) / дотолкова / отколкото @extent-with(доколко)
    to-what-extent.2:
      say: T още=yet | V не=not знаем=know+we | M2 до=to:до каква=which:какъв степен=extent@extent-with(до_каква_степен) | S2 шумът=noise+DEFINITE | V2 затруднява=hinder | O2 общуването=communication+DEFINITE между=between китовете=whale+PLURAL+DEFINITE .
      clauses: 2=O
      also: V T M2 S2 V2 O2 / M2 S2 V2 O2 , T V
      not: каква > какъв / какво @noun-gender(степен,FEMININE) / каквато @word-for-this-sense(каква,каквато)
    to-what-extent.3:
      say: S една=one+INDEFINITE хипотеза=hypothesis | V е=be | C полезна=useful | M само=only [ дотолкова=so-degree:дотолкова>extent ] , | L2 доколкото=as:доколкото>that-clause@extent-with(доколкото) | V2 може=can да=LINKER се=PASSIVE провери=test-verb .
      not: доколкото > доколко / отколкото / колко @fixed-pair(дотолкова,доколкото)
    to-what-extent.4:
      say: V бях=PAST_PERFECT+i подценила=underestimate | O степента=degree+DEFINITE@extent-with(степента_…_до_която) , | M2 до=to:до която=RELATIVE | S2 собствените=own+DEFINITE ми=my:ми предубеждения=preconception+PLURAL | V2 могат=can да=LINKER изкривят=skew | O2 резултатите=result+PLURAL+DEFINITE .
      clauses: 2=in-O
      also: подценила бях степента, до която собствените ми предубеждения могат да изкривят резултатите.
    to-what-extent.5:
      say: M до=to:до каква=which:какъв степен=extent@extent-with(до_каква_степен) | S точността=accuracy+DEFINITE на=of прогнозите=forecast+PLURAL+DEFINITE Ви=your:Ви+POLITE | V зависи=depend | O от=from>on местните=local+DEFINITE метеорологични=meteorological данни=data ?
      also:
        - M V S O / S M V O
        - M V O S
    denying-an-inference.1:
      say: S корелацията=correlation+DEFINITE между=between две=two неща=thing+PLURAL | V не=not означава=mean@deny-inference-with(не_означава) , | L2 че=that-clause | S2 едното=one+DEFINITE | V2 причинява=cause | O2 другото=other+DEFINITE .
      clauses: 2=O
      not: че > което / какво / дали @that-clause-with(че)
    denying-an-inference.2:
      say: S това=this:това>because , | L2 че=that-clause | S2 [ един=one+INDEFINITE ] изтъкнат=eminent професор=professor | V2 подкрепя=support | O2 [ дадена=some:даден ] теория=theory , | V не=not означава=mean@deny-inference-with(не_означава) , | L3 че=that-clause | S3 [ тя=it:тя ] | V3 е=be | C3 вярна=correct .
      clauses: 2=in-S 3=O
      not: това , че > това , което / това , да / това , какво @that-clause-with(че)
    denying-an-inference.3:
      say: S промяната=change-noun+DEFINITE | V е=be | C почти=almost незабележима=imperceptible , | L2 но=but | M2 [ от=from това=this:това ] | V2 не=not следва=follow-logically@deny-inference-with(не_следва) , | L3 че=that-clause | V3 можем=can+we да=LINKER я=it:тя+ACCUSATIVE пренебрегнем=ignore .
      clauses: 2=main 3=S2
      also: S V C , L2 V2 M2 , L3 V3
      not: не следва > не се следва @word-not-needed(се) / следва не @negation-before-verb / не следват @verb-agrees
    denying-an-inference.4:
      say: S намирането=find+VERBAL_NOUN на=of тези=this артефакти=artifact+PLURAL тук=here | V не=not доказва=prove@deny-inference-with(не_доказва) , | L2 че=that-clause | S2 [ те=they ] | V2 са=AUXILIARY изработени=make:изработвам+PASSIVE | P2 тук=here .
      clauses: 2=O
      also:
        - S V , L2 S2 P2 V2
        - намирането тук на тези артефакти не доказва, че те са изработени тук.
    denying-an-inference.5:
      say: M от=from толкова=so-degree>such оскъдни=meager доказателства=evidence | V не=not може=can да=LINKER се=IMPERSONAL>one-general заключи=conclude@deny-inference-with(не_може_да_се_заключи) , | L2 че=that-clause | S2 тази=this добавка_в_храните=food-additive | V2 е=be | C2 безвредна=harmless .
      clauses: 2=O
      also:
        - V M , L2 S2 V2 C2
        - не може от толкова оскъдни доказателства да се заключи, че тази добавка в храните е безвредна.
    story.1:
      say: S Нина=nina | V измерваше=measure+IMPERFECT | M2 доколко=how-much:доколко>extent | S2 цветът=color+DEFINITE | V2 влияе=influence-verb | O2 върху=on:върху поведението=behavior+DEFINITE на=of пчелите=bee+PLURAL+DEFINITE .
      clauses: 2=O
    story.2:
      say: S резултатите=result+PLURAL+DEFINITE ѝ=her:ѝ | V изглеждаха=seem+IMPERFECT | C недвусмислени=unequivocal , | L2 тъй_като=because:тъй_като | S2 почти=almost всяка=every пчела=bee | V2 летеше=fly+IMPERFECT | P2 към=toward>to сините=blue+DEFINITE цветя=flower+PLURAL до=next-to оградата=fence+DEFINITE на=of Сара=sara .
    story.3:
      say: S фактът=fact+DEFINITE , | L2 че=that-clause | V2 се=REFLEXIVE събират=gather+they | P2 там=there , | V не=not доказва=prove , | L3 че=that-clause | V3 предпочитат=prefer+they | O3 синьото=blue+DEFINITE .
      clauses: 2=in-S 3=O
    story.4:
      say: V@verb-before-clause оказа=turn-out+PAST се=REFLEXIVE , | L2 че=that-clause | S2 малката=small+DEFINITE дъщеря=daughter на=of Сара=sara | M2 скришом=surreptitiously | V2 черпела=serve:черпя+EVIDENTIAL@hearsay-form | O2 пчелите=bee+PLURAL+DEFINITE | M2b с=with подсладена=sugar:подсладен вода=water .
      clauses: 2=S
    story.5:
      say: S Нина=nina | V преразгледа=revise+PAST | O методиката=methodology+DEFINITE си=own:си>her | L2 и=and | P2 в=in публикуваната=publish+PASSIVE статия=article | V2 благодари=thank+PAST | R2 на=to най-младата=young+SUPERLATIVE си=own:си>her колежка=colleague:колежка .
      clauses: 2=main
  questions:
    - Защо пчелите се събираха до оградата? | Едно дете им даваше подсладена вода. | Предпочитаха сините цветя. | Там нямаше вятър.
    - На кого благодари Нина в статията си? | На дъщерята на Сара. | На професора си. | На господин Силва.

diplomacy:
  title: Дипломация
  patterns:
    softened-disagreement:
      name: Меко несъгласие
      shape:
        - питам се дали S не е C
        - може би греша , но S V
      notes: soften-with(дали_не) soften-with(може_би) soften-with(като_че_ли)
    tactful-refusal:
      name: Тактичен отказ
      shape:
        - колкото и да V , боя се , че V
        - бих V+л , но за съжаление S V
      notes: tactful-refusal-with(боя_се) tactful-refusal-with(за_съжаление) soften-with(бих_предпочел)
  sentences:
    softened-disagreement.1:
      say: X при_цялото_ми_уважение=with-all-due-respect , | V питам=wonder+i се=REFLEXIVE | L2 дали=whether@soften-with(дали_…_не) | S2 тази=this тактика=tactic | V2 не=not>may е=be | C2 донякъде=somewhat контрапродуктивна=counterproductive .
      clauses: 2=O
      also:
        - V , X , L2 S2 V2 C2 / V L2 S2 V2 C2 , X / X , V L2 V2 C2 S2
        - при цялото ми уважение се питам дали тази тактика не е донякъде контрапродуктивна.
        - при цялото ми уважение, питам се дали тази тактика донякъде не е контрапродуктивна.
        - при цялото ми уважение, питам се дали тази тактика не е контрапродуктивна донякъде.
      not: дали > ако @word-for-this-sense(дали,ако) / че / или @indirect-question-with(дали)
    softened-disagreement.2:
      say: V разбирам=understand+i | O раздразнението=frustration+DEFINITE ти=your:ти , | L2 но=but | V2 не=not съм=be+i | C2 сигурен=certain@soften-with(не_съм_сигурен) , | L3 че=that-clause | S3 [ той=he ] | V3 е=AUXILIARY действал=act+PARTICIPLE | M3 от=from>because-of злоба=malice .
      clauses: 2=main 3=O2
      also:
        - V O , L2 V2 C2 , L3 S3 M3 V3
        - разбирам ти раздразнението, но не съм сигурен, че той е действал от злоба.
    softened-disagreement.3:
      say: V може=may@soften-with(може_и_да) [ и=also:и>quite-possibly ] да=LINKER си=be+you | C прав=right-person , | L2 но=but | V2@emphasis-first не=not би=CONDITIONAL ли=QUESTION | R2@clitic-cluster ни=we+DATIVE | V2b помогнал=help | M2 повече=more | S2@new-subject-last [ един=one+INDEFINITE ] по-помирителен=conciliatory+COMPARATIVE тон=tone ?
      clauses: 2=main
      also: V C , L2 (S2 V2 R2 V2b M2 / V2 R2 V2b S2 M2)
      not: би ли ни помогнал > би ни ли помогнал @word-before-word(ли,ни) / би ли ни помогне @verb-form-after(би,PARTICIPLE) / би ли ни помогнала @verb-agrees-gender
    softened-disagreement.4:
      say: S [ ние=we ] | V гледаме=look>see | O на=on въпроса=matter+DEFINITE | M малко=slightly@soften-with(малко) по-различно=differently+COMPARATIVE , | L2 тъй_като=because:тъй_като | S2 рентабилността=profitability+DEFINITE | V2 не=not е=be | C2 единствената=sole+DEFINITE ни=our:ни грижа=concern .
      also:
        - S (V M O / M V O / O V M) , L2 S2 V2 C2 / L2 S2 V2 C2 , S V (O M)
        - ние гледаме на въпроса малко по-различно, тъй като рентабилността не ни е единствената грижа.
    softened-disagreement.5:
      say: X може_би=perhaps@soften-with(може_би) | V греша=mistaken:греша+i , | L2 но=but | S2 тези=this цифри=figure-number+PLURAL | X2 като_че_ли=seem:като_че_ли@soften-with(като_че_ли) | V2 не=not подкрепят=substantiate | O2 твърдението=claim-noun+DEFINITE Ви=your:Ви+POLITE .
      clauses: 2=main
      also: (X V) , L2 (S2 X2) V2 O2
      not: може_би греша > може греша @fixed-expression(може_би) / може_би съм греша @word-not-needed(съм) / може_би се греша @word-not-needed(се)
    tactful-refusal.1:
      say: L2 колкото=as:колкото>although и=even:и да=LINKER | V2 ценя=value-verb+i>appreciate | O2 щедрото=generous+DEFINITE Ви=your:Ви+POLITE предложение=proposition , | V боя=fear-verb:боя_се+i>regret@tactful-refusal-with(боя_се) се=REFLEXIVE , | L3 че=that-clause | V3 трябва=must да=LINKER откажа=decline+i .
      clauses: 3=O
      also:
        - V , L3 V3 , L2 V2 O2 / V , L3 L2 V2 O2 , V3
        - колкото и да ценя щедрото Ви предложение, се боя, че трябва да откажа.
      not: боя се , че > боя , че @reflexive-verb(се) / боя се , да / боя се , което @that-clause-with(че)
    tactful-refusal.2:
      say: V съжаляваме=regret+we@tactful-refusal-with(съжаляваме) , | L2 че=that-clause | T2 тази=this година=year | V2 не=not сме=be+we | C2 в=in състояние=state>able | V2b да=LINKER субсидираме=subsidize | O2 вашия=your:ваш+DEFINITE фестивал=festival .
      clauses: 2=O
      also: V , L2 V2 C2 (V2b O2 T2 / T2 V2b O2 / V2b T2 O2)
      not: в състояние > на състояние / със състояние / състояние @fixed-expression(в_състояние_съм)
    tactful-refusal.3:
      say: C трогната=touched | V съм=be+i | M от=by доверието=trust-noun+DEFINITE ви=your:ви , | L2 но=but | V2 бих=CONDITIONAL+i@soften-with(бих_предпочела) предпочела=prefer | V2b да=LINKER не=not ставам=become>act | C2 посредник=intermediary .
      clauses: 2=main
      also: M V C , L2 V2 V2b C2
      not: бих предпочела > бих предпочел @form-matches-speaker / бих предпочета / бих предпочитам @verb-form-after(бих,PARTICIPLE)
    tactful-refusal.4:
      say: M с_удоволствие=gladly | V бих=CONDITIONAL+i редактирал=edit | O антологията=anthology+DEFINITE , | L2 но=but | X2 за_съжаление=unfortunately@tactful-refusal-with(за_съжаление) , | S2 графикът=schedule+DEFINITE ми=my:ми | V2 е=be | C2 пълен=full .
      clauses: 2=main
      also:
        - (M V O / V M O / V O M) , L2 (X2 , S2 V2 C2 / S2 , X2 , V2 C2 / S2 V2 C2 , X2)
        - бих с удоволствие редактирал антологията, но за съжаление, графикът ми е пълен.
    tactful-refusal.5:
      say: L2 макар_че=although:макар_че | V2 не=not сме=be+we | C2 против=against:против>averse бъдещо=future-adj сътрудничество=collaboration , | X за_съжаление=unfortunately@tactful-refusal-with(за_съжаление) , | V не=not можем=can+we да=LINKER приемем=accept | O тези=this условия=terms .
      also: X , V O , L2 V2 C2 / L2 V2 C2 , (V O , X / O , X , V)
    story.1:
      say: S Омар=omar , | S2 който=RELATIVE | V2 се=REFLEXIVE>self смяташе=consider-regard+IMPERFECT | C2 за=for виртуоз=virtuoso на=on китарата=guitar+DEFINITE , | V предложи=offer+PAST | Vb да=LINKER свири=play-music | T всяка=every вечер=evening | P в=in ресторанта=restaurant+DEFINITE на=of Том=tom .
      clauses: 2=in-S
    story.2:
      say: L2 колкото=as:колкото>although и=even:и да=LINKER | V2 ценя=value-verb+i | O2 предложението=offer-noun+DEFINITE ти=your:ти , | V не=not бих=CONDITIONAL+i могъл=can да=LINKER лиша=deprive | O семейството=family+DEFINITE ти=your:ти | Ob от=of:от твоята=your+DEFINITE компания=companionship .
    story.3:
      say: C много=very мило=thoughtful | M от=from твоя=your>you страна=side , | L2 но=but | X2 може_би=perhaps | M2@manner-before-verb малко=slightly | V2 надценяваш=overestimate+you | O2 жертвата=sacrifice+DEFINITE ни=our:ни .
      clauses: 2=main
    story.4:
      say: S Том=tom | T най-накрая=finally | V призна=confess+PAST , | L2 че=that-clause | S2 меланхоличните=melancholy+DEFINITE песни=song+PLURAL на=of Омар=omar | T2 веднъж=once | V2 са=AUXILIARY разплакали=cry:разплаквам+CAUSATIVE | O2 двама=two:двама клиенти=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T сега=now | S Омар=omar | V свири=play-music | Tb само=only преди=before>at затваряне=closing-time | L2 и=and | S2 гостите=guest+PLURAL+DEFINITE | V2 се=REFLEXIVE разотиват=disperse | T2 за=within:за минути=minute+PLURAL .
      clauses: 2=main
  questions:
    - Защо Том отначало отказа? | Песните на Омар бяха разплакали клиенти. | Омар искаше твърде много пари. | Ресторантът беше твърде малък.
    - Кога свири Омар сега? | Преди затваряне. | По обед. | Само на рождени дни.

literature:
  title: Литература
  patterns:
    setting-a-scene:
      name: Рисуваме обстановката
      shape:
        - S V+ше P , а S V+ше P
        - P V+ше S
      notes: form-needed(IMPERFECT) place-first new-subject-last
    foreshadowing:
      name: Загатваме какво предстои
      shape:
        - S щеше да V
        - S и не подозираше , че S ще V
      notes: foreshadow-with(щеше_да) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S езерото=lake+DEFINITE | V блещукаше=shimmer+IMPERFECT@imperfective-for-ongoing | P на=in:на лунната_светлина=moonlight+DEFINITE , | L2 а=and:а | P2 из=through:из долината=valley+DEFINITE | V2 отекваше=echo-verb+IMPERFECT | S2@new-subject-last далечна=distant камбана=bell .
      clauses: 2=main
      also: (S V P / P V S / P S V) , L2 (P2 V2 S2 / S2 V2 P2)
      not: блещукаше > блещукаха @verb-agrees / беше блещука / блещукайки @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P в=at края=end+DEFINITE на=of овощната_градина=orchard+DEFINITE | V@verb-before-new-subject се=REFLEXIVE издигаше=rise:издигам_се+IMPERFECT>stand@imperfective-for-ongoing | S@new-subject-last строга=austere къща=house с=with паянтово=rickety дървено=wooden стълбище=staircase .
      also:
        - S V P
        - в края на овощната градина се издигаше строга къща с дървено паянтово стълбище.
      not: се издигаше > издигаше @reflexive-verb(се) / се издигнеше @imperfective-for-ongoing / се издигаха @verb-agrees
    setting-a-scene.3:
      say: P навън=outside-adv | V@verb-before-new-subject вилнееше=blow:вилнея+IMPERFECT@imperfective-for-ongoing | S@new-subject-last вихър=gale , | L2 а=whereas:а>while | P2 вътре=inside-adv | S2 пътниците=traveler+PLURAL+DEFINITE | V2 се=REFLEXIVE гушеха=huddle+IMPERFECT | P2b около=around трептяща=flicker+PARTICIPLE свещ=candle .
      clauses: 2=main
      also:
        - (P V S / S V P) , L2 (P2 S2 V2 P2b / S2 P2 V2 P2b / S2 V2 P2 P2b / P2 P2b V2 S2)
        - P S V , L2 (P2 S2) V2 P2b
    setting-a-scene.4:
      say: P високо=high-adv>high над=over спящия=sleep+PARTICIPLE град=town | S самотна=solitary сова=owl | V бе=PAST_PERFECT@literary-form(бе) кацнала=perch | Pb на=on богато_украсен=ornate железен=iron:железен балкон=balcony .
      also: P , Pb , V S / S V (Pb P) / Pb P V S / P V S Pb
      not: кацнала > кацнал @verb-agrees-gender / кацна / кацайки @verb-form-after(бе,PARTICIPLE)
    setting-a-scene.5:
      say: S приливът=tide+DEFINITE | V се=REFLEXIVE отдръпваше=ebb+IMPERFECT@imperfective-for-ongoing | L2 и=and | S2 пустото=empty:пуст+DEFINITE пристанище=harbor | V2 миришеше=smell+IMPERFECT | O2 на=of сол=salt .
      clauses: 2=main
      also: S2 V2 O2 L2 S V
    foreshadowing.1:
      say: S [ тя=she ] | X [ дори=even ] | V не=not подозираше=suspect+IMPERFECT>know@foreshadow-with(не_подозираше) , | L2 че=that-clause | S2 тази=this дреболия=trifle | V2 ще=FUTURE@reported-tense-stays промени=change | O2 хода=course-direction+DEFINITE на=of живота=life+DEFINITE ѝ=her:ѝ .
      clauses: 2=O
      also:
        - S V X , L2 S2 V2 O2
        - тя дори не подозираше, че тази дреболия ще ѝ промени хода на живота.
      not: ще промени > щеше промени @word-needed(да) / би промени @verb-form-after(би,PARTICIPLE) / ще променила @verb-form-after(ще,PRESENT)
    foreshadowing.2:
      say: T години=year+PLURAL по-късно=later | S [ той=he ] | V щеше=FUTURE+PAST@foreshadow-with(щеше_да) да=LINKER си=REFLEXIVE спомни=remember:спомням_си | O загадъчната=inscrutable+DEFINITE ѝ=her:ѝ усмивка=smile-noun | L2 и=and | T2 най-сетне=finally:най-сетне | V2 да=LINKER разбере=understand | O2 смисъла=meaning+DEFINITE [ ѝ=its:ѝ ] .
      clauses: 2=main
      also: (T S V O / S T V O / S V O T) L2 (T2 V2) O2
      not: щеше да > щеше @word-needed(да) / щях да @verb-agrees / би да @foreshadow-with(щеше_да)
    foreshadowing.3:
      say: T тогава=at-that-time | S никой=nobody от=of:от нас=we | V не=not подозираше=suspect+IMPERFECT@foreshadow-with(не_подозираше) , | L2 че=that-clause | S2 кроткият=gentle+DEFINITE дъжд=rain | V2 предвещава=herald | O2 наводнението=flood+DEFINITE на=of века=century+DEFINITE .
      clauses: 2=O
      also: S (T V) , L2 S2 V2 O2
    foreshadowing.4:
      say: S това=this:това>it | V щеше=FUTURE+PAST@foreshadow-with(щеше_да) да=LINKER бъде=be:бъда | C последното=last+DEFINITE им=their:им лято=summer заедно=together | T преди=before разрива=rift+DEFINITE между=between семействата=family+PLURAL+DEFINITE [ им=their:им ] .
      also: T S V C
      not: да бъде > да беше / да било @verb-form-after(щеше_да,PRESENT) / бъде @word-needed(да)
    foreshadowing.5:
      say: S времето=time+DEFINITE | T в_крайна_сметка=eventually | V щеше=FUTURE+PAST@foreshadow-with(щеше_да) | Vb да=LINKER докаже=prove>vindicate | O правотата=right-person:правота+DEFINITE ми=my:ми>i , | L2 но=but | T2 онази=that вечер=evening | S2 предупреждението=warning+DEFINITE ми=my:ми | V2 бе=AUXILIARY+PAST посрещнато=receive:посрещам+PASSIVE | M2 с=with присмех=derision .
      clauses: 2=main
      also: (S T V / T S V / S V T) Vb O , L2 (T2 S2 V2 M2 / S2 T2 V2 M2 / S2 V2 M2 T2)
    story.1:
      say: P над=over реката=river+DEFINITE | V се=REFLEXIVE стелеше=lie:стеля_се+IMPERFECT | S@new-subject-last мъгла=fog , | L2 а=and:а | S2 една=one+INDEFINITE окаяна=forlorn фигура=figure-person | V2 седеше=sit+IMPERFECT | M2 в=in очакване=wait:очакване на=of последния=last+DEFINITE автобус=bus .
      clauses: 2=main
    story.2:
      say: S това=this:това>it | V беше=be+PAST | C Лео=leo , | S2 който=RELATIVE | V2 се=REFLEXIVE терзаеше=brood+IMPERFECT | O2 за=about романа=novel+DEFINITE , | V3 отхвърлен=reject+PASSIVE | T3 вече=already | E3@doer-after-verb от=by девет=nine издатели=publisher+PLURAL .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S той=he | V остави=leave-behind+PAST | O ръкописа=manuscript+DEFINITE | P на=on пейката=bench+DEFINITE , | L2 без=without>not да=LINKER | V2 подозира=suspect>know , | L3 че=that-clause | T3 до=within:до седмица=week | V3 ще=FUTURE си=REFLEXIVE го=it:той+ACCUSATIVE получи=get>return | M3 обратно=back>return .
      clauses: 3=O2
    story.4:
      say: S шофьорът=driver+DEFINITE на=of автобуса=bus+DEFINITE | O го=it:той+ACCUSATIVE | V намери=find+PAST , | V2 прочете=read:прочитам+PAST | O2 го=it:той+ACCUSATIVE | T2 за_една_нощ=overnight | L3 и=and | O3 го=it:той+ACCUSATIVE | V3 предаде=hand-verb:предавам+PAST | R3 на=to дъщеря=daughter си=own:си>his , | S4 която=RELATIVE | V4 беше=be+PAST | C4 редакторка=editor:редакторка .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S ръкописът=manuscript+DEFINITE>it | V се=REFLEXIVE върна=return+PAST | M с=with договор=contract и=and с=with бележка=note от=from шофьора=driver+DEFINITE , | S2 който=RELATIVE | V2 настояваше=insist+IMPERFECT>demand | O2 за=for продължение=sequel .
      clauses: 2=in-M
  questions:
    - Къде остави Лео ръкописа си? | На една пейка. | В автобуса. | В библиотеката.
    - Коя беше редакторката? | Дъщерята на шофьора. | Съпругата на шофьора. | Приятелка на Мия.

layers:
  title: Пластове
  patterns:
    nested-clauses:
      name: Една мисъл вътре в друга
      shape: V , че S , който V … , V O
      notes: nested-clauses that-clause-with(че) relative-after-noun
    the-aside:
      name: Вмятаме странична забележка
      shape:
        - S , трябва да се каже , V …
        - S , както V , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V подозирам=suspect+i , | L2 че=that-clause | S2 мъжът=man+DEFINITE , | S3 който=RELATIVE@nested-clauses | R3 ни=we+DATIVE | V3 продаде=sell+PAST | O3 този=this старинен=antique часовник=clock , | V2 е=AUXILIARY измислил=fabricate+PARTICIPLE | O2 цялата=whole+DEFINITE история=story:история за=about произхода=origin+DEFINITE му=its:му .
      clauses: 2=O 3=in-S2
      also: V , L2 O2 V2 S2 , S3 R3 V3 O3
      not: който > когото @relative-word-form / кой @word-for-this-sense(който,кой) / чийто @relative-with(който)
    nested-clauses.2:
      say: S уредничката=curator:уредничка+DEFINITE | V призна=admit+PAST , | L2 че=that-clause | S2 вазата=vase+DEFINITE , | O3 която=RELATIVE@nested-clauses | S3 музеят=museum+DEFINITE | V3 беше=PAST_PERFECT купил=buy , | V2 е=be | C2 копие=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , O3 V3 S3 , V2 C2
      not: която > който / което @word-agrees-with(която,вазата) / коя @word-for-this-sense(която,коя)
    nested-clauses.3:
      say: V знаеш=know+you ли=QUESTION | L2 дали=whether | S2 шофьорите=driver+PLURAL+DEFINITE , | S3 чиито=whose-link@nested-clauses камиони=truck+PLURAL | V3 се=REFLEXIVE сблъскаха=collide+PAST | T3 вчера=yesterday , | V2 са=be | T2 още=still | P2 в=in болницата=hospital+DEFINITE ?
      clauses: 2=O 3=in-S2
      also: V L2 S2 , S3 (V3 T3) , (V2 T2) P2 / V L2 (V2 T2) P2 S2 , S3 (V3 T3)
    nested-clauses.4:
      say: V радвам=glad:радвам_се+i се=REFLEXIVE , | L2 че=that-clause | S2 главата=chapter+DEFINITE , | O3 която=RELATIVE@nested-clauses | S3 редакторката=editor:редакторка+DEFINITE [ ми=my:ми ] | V3 смяташе=consider-regard+IMPERFECT | C3 за=for излишна=superfluous , | V2 стана=become+PAST | C2 любима=favorite на=of читателите=reader+PLURAL+DEFINITE .
      clauses: 2=O 3=in-S2
      also:
        - V , L2 C2 V2 S2 , O3 S3 V3 C3
        - V , L2 S2 , O3 V3 C3 S3 , V2 C2
    nested-clauses.5:
      say: S лекарите=doctor+PLURAL+DEFINITE | V предупреждават=warn , | L2 че=that-clause | S2 хората=people+DEFINITE , | S3 които=RELATIVE@nested-clauses | V3 спят=sleep | M3 твърде=too малко=little-amount , | V2 са=be | C2 по-податливи=prone+more | M2 на=to инфекции=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also: S V , L2 (C2 M2 V2 S2 , S3 V3 M3 / S2 , S3 M3 V3 , V2 C2 M2)
      not: които спят > който спят @word-agrees-with(които,хората) / които спи @verb-agrees / кои спят @word-for-this-sense(които,кои)
    the-aside.1:
      say: S решението=decision+DEFINITE , | X@aside-after-phrase трябва=must да=LINKER се=IMPERSONAL каже=say , | V беше=AUXILIARY+PAST взето=take+PASSIVE>make | M твърде=too бързо=quickly и=and без=without [ никакви=none>any ] консултации=consultation+PLURAL .
      also:
        - X , S V M / S V , X , M / S V M , X
        - решението, трябва да се каже, беше взето без никакви консултации и твърде бързо.
      not: да се каже > се да каже @word-before-word(да,се) / да каже се @pronoun-before-verb / се каже @word-needed(да)
    the-aside.2:
      say: S по-големият=older-brother+PART ми=my:ми брат=older-brother , | S2 който=RELATIVE@extra-information | X2 впрочем=incidentally | V2 ненавижда=abhor | O2 дългите=long+DEFINITE речи=speech+PLURAL , | V говори=speak+PAST | T@duration-after-verb почти=almost два=two часа=hour .
      clauses: 2=in-S
      also: S , S2 (X2 V2) O2 , (V T) / X2 S , S2 V2 O2 , V T
    the-aside.3:
      say: S планинският=mountain:планински+DEFINITE път=road , | X@aside-after-phrase както=as:както вероятно=probably помните=remember+you:Вие , | V е=be | C пословично=notoriously коварен=treacherous | T през=during>in зимата=winter+DEFINITE .
      also: X , (S V C T / S T V C / T S V C) / S , X , T V C / T S , X , V C / S V C T , X / T , X , S V C
      not: както > как @word-for-this-sense(както,как) / какво / колко @fixed-expression(както_помните)
    the-aside.4:
      say: S приликата=resemblance+DEFINITE [ ѝ=her:ѝ ] с=with>to майка=mother ѝ=her:ѝ , | X@aside-after-phrase [ и=and ] не=not преувеличавам=exaggerate+i , | V е=be | C направо=really:направо поразителна=uncanny .
      also: S V C , X / S V , X , C
    the-aside.5:
      say: S методът=method+DEFINITE ни=our:ни , | L2 ако=if@extra-information | X2 [ изобщо=even:изобщо ] | V2 може=can | V2b да=LINKER се=IMPERSONAL>one-general нарече=call-name | C2 метод=method , | T отначало=at-first | V беше=be+PAST | C доста=rather хаотичен=haphazard .
      also:
        - S , L2 (X2 V2) V2b C2 , (T V C / V C T / V T C) / T S , L2 (X2 V2) V2b C2 , V C
        - (T S V C / S T V C / S V C T) , L2 (X2 V2) V2b C2
      not: ако > дали @word-for-this-sense(ако,дали) / ако че @word-not-needed(че) / ако да @condition-with(ако)
    story.1:
      say: S Лео=leo | V се=REFLEXIVE опасяваше=fear-verb+IMPERFECT , | L2 че=that-clause | S2 приятелите=friend+PLURAL+DEFINITE , | S3 които=RELATIVE | V3 бяха=PAST_PERFECT вдъхновили=inspire | O3 персонажите=character-story+PLURAL+DEFINITE му=his:му , | V2 ще=FUTURE се=REFLEXIVE засегнат=resent | O2 от=from портретите=portrait+PLURAL+DEFINITE си=own:си>their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S романът=novel+DEFINITE , | X@aside-after-phrase трябва=must да=LINKER се=IMPERSONAL признае=admit , | V описваше=describe+IMPERFECT | M подробно=in-detail | O всичките=all+DEFINITE им=their:им чудатости=idiosyncrasy+PLURAL .
    story.3:
      say: X@comment-first за=for негов=his ужас=consternation | S госпожа_Новак=ms-novak , | Sb@aside-after-phrase прототипът=model-original+DEFINITE на=of надменната=haughty+DEFINITE му=his:му кралица=queen , | V поиска=ask-for+PAST>ask-request | Vb да=LINKER го=he+ACCUSATIVE види=see .
    story.4:
      say: V мисля=think+i , | L2 че=that-clause | S2 кралицата=queen+DEFINITE , | O3 която=RELATIVE | S3 всички=everyone | V3 наричат=call-name | C3 трудна=difficult , | V2 е=be | C2 единственият=sole+DEFINITE Ви=your:Ви+POLITE разумен=sensible персонаж=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T после=then , | M без=without нито=nor дума=word на=of упрек=reproach , | S тя=she | R му=he+DATIVE | V връчи=hand-verb+PAST | O списък=list с=with четирийсет=forty правописни=spelling:правописен грешки=mistake+PLURAL .
  questions:
    - Какво мислеше госпожа Новак за кралицата? | Че е разумна. | Че е жестока. | Че е скучна.
    - Какво връчи тя на Лео? | Списък с грешки. | Писмо от адвоката си. | Книга за автограф.

near-misses:
  title: На косъм
  patterns:
    deciding-factor:
      name: Назоваваме решаващото
      shape:
        - ако не беше S , S щеше да V
        - да не беше S , S щеше да V
      notes: were-it-not-with(ако_не_беше) word-not-needed(за) unreal-result-with(щеше_да)
    on-the-verge:
      name: Нещо всеки момент ще се случи
      shape:
        - S е на ръба на …
        - S е на път да V
        - тъкмо щях да V , когато V
      notes: on-the-verge-with(на_ръба_на) on-the-verge-with(на_път_да) nearly-with(тъкмо_щях_да)
  sentences:
    deciding-factor.1:
      say: L2 ако=if | V2@verb-before-subject-after(ако_не_беше) не=not беше=be+PAST@were-it-not-with(ако_не_беше) | S2 годишната=annual+DEFINITE субсидия=subsidy , | S театърът=theater+DEFINITE | T отдавна=long-ago | V щеше=CONDITIONAL | Vb да=LINKER е=AUXILIARY затворил=close+PARTICIPLE .
      also: L2 V2 S2 , (S V (T Vb) / T S V Vb) / S (T V Vb / V T Vb / V Vb T) , L2 V2 S2
      not: не беше > не беше за @word-not-needed(за) / не би / не бъдеше @were-it-not-with(ако_не_беше)
    deciding-factor.2:
      say: L2 ако=if | V2@verb-before-subject-after(ако_не_беше) не=not беше=be+PAST@were-it-not-with(ако_не_беше) | S2 мъдрият=wise+DEFINITE Ви=your:Ви+POLITE съвет=counsel , | V щях=CONDITIONAL+i да=LINKER подпиша=sign | O онзи=that договор=contract .
      also: V O , L2 V2 S2
      not: не беше > не бях @verb-agrees / не беше за @word-not-needed(за) / беше не @negation-before-verb
    deciding-factor.3:
      say: L2 да=if:да | V2@verb-before-subject-after(да) не=not беше=be+PAST@were-it-not-with(да_не_беше) | S2 досадното=tedious+DEFINITE>drudgery ежедневно=daily миене=wash+VERBAL_NOUN на=of съдове=dishes , | S работата=job+DEFINITE ми=my:ми | V щеше=CONDITIONAL да=LINKER е=be | C идеална=perfect .
      also: S V C , L2 V2 S2
    deciding-factor.4:
      say: L2 ако=if>without | V2@verb-before-subject-after(ако_не_беше) не=not>without беше=be+PAST@were-it-not-with(ако_не_беше) | S2 забележителната=remarkable+DEFINITE ловкост=agility на=of вратарката=goalkeeper:вратарка+DEFINITE ни=our:ни , | V щяхме=CONDITIONAL+we да=LINKER загубим=lose-game | O финала=final-match+DEFINITE .
      also: V O , L2 V2 S2
      not: щяхме да загубим > щяхме да загубихме @verb-form-after(да,PRESENT) / щяхме загубим @word-needed(да) / щеше да загубим @verb-agrees
    deciding-factor.5:
      say: L2 ако=if | V2@verb-before-subject-after(ако_не_беше) не=not беше=be+PAST@were-it-not-with(ако_не_беше) | S2 плахостта=timidity+DEFINITE му=his:му , | S всички=everyone | V щяха=CONDITIONAL да=LINKER знаят=know | O за=about музикалната=music:музикален+DEFINITE му=his:му дарба=aptitude .
      also: S V O , L2 V2 S2 / L2 V2 S2 , O (V S)
    on-the-verge.1:
      say: S фирмата=company+DEFINITE | V беше=be+PAST | C на=on ръба=verge+DEFINITE@on-the-verge-with(на_ръба_на) на=of фалита=collapse-noun:фалит+DEFINITE , | L2 когато=when-link | S2 [ една=one+INDEFINITE ] благодетелка=philanthropist:благодетелка | V2 плати=pay+PAST | O2 дълговете=debt+PLURAL+DEFINITE ѝ=its:ѝ .
      also:
        - L2 S2 V2 O2 , S V C
        - фирмата беше на ръба на фалита, когато една благодетелка ѝ плати дълговете.
      not: на ръба на > в ръба на / на ръб на / на ръба от @fixed-expression(на_ръба_на)
    on-the-verge.2:
      say: T някога=formerly | S тези=this реки=river+PLURAL | V гъмжаха=teem+IMPERFECT | O от=from>with риби=fish+PLURAL , | S2 които=RELATIVE | T2 сега=now | V2 са=be | C2 на=on ръба=verge+DEFINITE@on-the-verge-with(на_ръба_на) на=of изчезването=extinction+DEFINITE .
      clauses: 2=in-O
      also: (T S V / S T V / S V T) O , S2 (T2 V2) C2
    on-the-verge.3:
      say: T тъкмо=just:тъкмо>verge@nearly-with(тъкмо_щях_да) | V щях=FUTURE+PAST+i да=LINKER смъмря=rebuke | O асистента=assistant+DEFINITE си=own:си>my , | L2 когато=when-link | V2 забелязах=notice+PAST+i | O2 собствената=own+DEFINITE си=own:си>my грешка=mistake .
      also:
        - L2 V2 O2 , T V O
        - щях тъкмо да смъмря асистента си, когато забелязах собствената си грешка.
      not: щях да смъмря > щях смъмря @word-needed(да) / щях да смъмрих @verb-form-after(да,PRESENT) / бях да смъмря @nearly-with(тъкмо_щях_да)
    on-the-verge.4:
      say: T след=after години=year+PLURAL [ на=of ] догадки=conjecture+PLURAL | S учените=scientist+PLURAL+DEFINITE | V са=be | C на_път=verge:на_път@on-the-verge-with(на_път_да) | Vb да=LINKER разгадаят=unravel | O мистерията=mystery:мистерия+DEFINITE .
      also: S (V C Vb O T / T V C Vb O)
      not: да разгадаят > разгадаят @word-needed(да) / че разгадаят / ще разгадаят @verb-linker(да)
    on-the-verge.5:
      say: S [ тя=she ] | V беше=be+PAST | C толкова=so-degree въодушевена=elated | M от=by новината=news+DEFINITE , | L2 че=that-clause | V2 беше=be+PAST+she | C2 на_път=verge:на_път@on-the-verge-with(на_път_да) | V2b да=LINKER се=REFLEXIVE разплаче=cry:разплаквам_се>tear .
      also:
        - (C V S M / M S V C) , L2 V2 C2 V2b
        - тя толкова беше въодушевена от новината, че беше на път да се разплаче.
    story.1:
      say: S Том=tom | T тъкмо=just:тъкмо>verge | V заспиваше=fall-asleep+IMPERFECT , | L2 когато=when-link | S2 кучето=dog+DEFINITE му=his:му | V2 започна=begin+PAST | V2b да=LINKER лае=bark | M2 истерично=hysterically .
    story.2:
      say: L2 тъй_като=because:тъй_като | V2 не=not успя=manage+PAST>unable | V2b да=LINKER успокои=calm-verb | O2 животното=animal+DEFINITE , | S той=he | M неохотно=reluctantly | O го=it+ACCUSATIVE | V последва=follow:последвам+PAST | P до=to:до ресторанта=restaurant+DEFINITE .
    story.3:
      say: P в=in кухнята=kitchen+DEFINITE | S една=one+INDEFINITE опърлена=singe+PASSIVE кърпа=towel върху=on:върху горещата=hot+DEFINITE печка=stove | T всеки_момент=about-to | V щеше=FUTURE+PAST да=LINKER пламне=catch-fire .
    story.4:
      say: L2 ако=if | V2@verb-before-subject-after(ако_не_беше) не=not беше=be+PAST | S2 героичното=heroic+DEFINITE му=his:му куче=dog , | S Том=tom | V щеше=CONDITIONAL да=LINKER загуби=lose | O всичко=everything .
    story.5:
      say: S героят=hero-brave+DEFINITE | L обаче=however | V беше=PAST_PERFECT пренебрегнал=ignore | O печката=stove+DEFINITE | L2 и=and | M2@manner-before-verb с_копнеж=wistfully | V2 съзерцаваше=gaze+IMPERFECT | O2 хладилника=refrigerator+DEFINITE .
      clauses: 2=main
  questions:
    - Какво всеки момент щеше да пламне? | Една кърпа. | Една завеса. | Едно меню.
    - Какво всъщност интересуваше кучето? | Хладилникът. | Димът. | Една котка навън.

economy:
  title: Пестеливост
  patterns:
    leaving-out-repeats:
      name: Изпускаме повторенията
      shape: S V O , а S – O
      notes: repeat-left-out whereas-with(а) parallel-halves
    former-and-latter:
      name: Връщаме се към казаното по ред
      shape:
        - първият … , а вторият …
        - S и S V съответно O и O
      notes: former-latter-with(първият,вторият) respectively-with(съответно)
      forms:
        - първият, първата, първото
        - вторият, втората, второто
  sentences:
    leaving-out-repeats.1:
      say: S някои=some [ хора=people ] | V намират=find | O щастието=happiness+DEFINITE | P в=in спонтанността=spontaneity+DEFINITE , | L2 а=and:а@repeat-left-out | S2 други=other+PLURAL – | P2 във=in внимателно=carefully планираната=plan-verb+PASSIVE рутина=routine .
      clauses: 2=main
      also: S V O P2 , L2 S2 – P
      not: а други > отколкото други / нито други @whereas-with(а) / а други правят @word-not-needed(правят)
    leaving-out-repeats.2:
      say: S по-малката=younger-sister+PART ми=my:ми сестра=younger-sister | V има=have | O усет=knack | Ob за=for науката=science+DEFINITE , | L2 а=and:а@repeat-left-out | S2 аз=i – | O2 за=for готвенето=cooking+DEFINITE .
      clauses: 2=main
      not: аз > мен / ме / мой @parallel-halves
    leaving-out-repeats.3:
      say: S първият=first+DEFINITE критик=critic | V нарече=call-name+PAST | O романа=novel+DEFINITE | C лиричен=lyrical , | S2 вторият=second+DEFINITE@repeat-left-out – | C2 сантиментален=sentimental , | L3 [ а=and:а ] | S3 третият=third+DEFINITE – | C3 досаден=tedious .
      clauses: 2=main 3=main
      not: сантиментален > сантиментална / сантиментални / сантименталният @word-agrees-with(сантиментален,роман)
    leaving-out-repeats.4:
      say: V отделихме=allot+PAST+we | O два=two часа=hour | M за=for>to презентацията=presentation+DEFINITE | L2 и=and | O2@repeat-left-out само=only десет=ten минути=minute+PLURAL | M2@parallel-halves за=for>to въпроси=question+PLURAL .
      clauses: 2=main
      also: (V O M / V M O / M V O) L2 (O2 M2)
    leaving-out-repeats.5:
      say: S [ тя=she ] | V можеше=can+IMPERFECT | Vb да=LINKER се=REFLEXIVE престори=feign | C на=as:на болна=sick>illness , | L2 за_да=so-that | V2 избегне=avoid | O2 съвещанието=meeting+DEFINITE , | L3 но=but | V3 реши=decide+PAST>choose | V3b да=LINKER не=not го=it+ACCUSATIVE@stand-in-word(го) прави=do .
      clauses: 3=main
      also: L2 V2 O2 , S V Vb C , L3 V3 V3b
      not: да не го прави > не да / да не @stand-in-word(го_прави) / да не прави го @pronoun-before-verb
    former-and-latter.1:
      say: "V имам=have+i | O котка=cat и=and куче=dog : | S2 първата=former-first+FEMININE@former-latter-with(първата,второто) | V2 [ е=be ] | C2 мързелива=lazy , | L3 а=and:а | S3 второто=latter+NEUTER – | C3 енергично=energetic ."
      clauses: 2=main 3=main
      not: първата > първият / първото / първите @word-agrees-with(първата,котка)
    former-and-latter.2:
      say: S главната=main+DEFINITE сграда=building и=and пристройката=annex+DEFINITE | V имат=have | X съответно=respectively@respectively-with(съответно) | O двайсет=twenty и=and дванайсет=twelve стаи=room+PLURAL .
      also:
        - S (X V O / V O X)
        - главната сграда и пристройката имат двайсет и съответно дванайсет стаи.
      not: съответно > съответен / съответна / съответното @word-never-changes(съответно)
    former-and-latter.3:
      say: L2 ако=if | V2 трябва=must да=LINKER избирам=choose+i | O2 между=between ласкателството=flattery+DEFINITE и=and откровената=candid+DEFINITE критика=criticism , | V предпочитам=prefer+i | O второто=latter@former-latter-with(първото,второто) .
      also: V O , L2 V2 O2
    former-and-latter.4:
      say: S синът=son+DEFINITE [ им=their:им ] и=and дъщеря=daughter им=their:им | V учат=study | X съответно=respectively@respectively-with(съответно) | O зоология=zoology и=and антропология=anthropology .
      also:
        - S (X V O / V O X)
        - синът им и дъщеря им учат зоология и съответно антропология.
      not: учат съответно > учи съответно @verb-agrees / учат съответни @word-never-changes(съответно) / учат съответен @word-never-changes(съответно)
    former-and-latter.5:
      say: V обмислихме=consider+PAST+we | O [ и=both:и ] дървото=wood+DEFINITE , и=and стоманата=steel+DEFINITE , | L2 но=but | S2 само=only втората=latter+FEMININE@word-agrees-with(втората,стомана) | V2 беше=be+PAST | C2 достатъчно=sufficiently издръжлива=durable .
      clauses: 2=main
      also: V O , L2 C2 V2 S2
    story.1:
      say: "S Том=tom и=and Омар=omar | V се=REFLEXIVE записаха=register+PAST>take-part | P в=in конкурса=contest+DEFINITE за=for супи=soup+PLURAL : | S2 първият=former-first – | M2@manner-after-subject уверено=confidently , | L3 а=and:а | S3 вторият=latter – | M3@manner-after-subject по_погрешка=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Том=tom | V донесе=bring+PAST | O внушителна=formidable колекция=collection от=of:от редки=rare подправки=spice+PLURAL , | L2 а=and:а | S2 Омар=omar – | O2 една-единствена=one+sole глава=head лук=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first за=for всеобщо=everyone:всеобщ изумление=amazement | S готвачът=cook-noun+DEFINITE и=and учителят=teacher+DEFINITE | V се=REFLEXIVE класираха=finish-rank+PAST | Xb съответно=respectively | C втори=second и=and първи=first .
    story.4:
      say: S Омар=omar | M с=with ужас=consternation>aghast | V откри=discover+PAST , | L2 че=that-clause | V2 е=AUXILIARY+he занесъл=take-somewhere+PARTICIPLE>carry | R2 на=to журито=judge-contest:жури+DEFINITE | O2 резервната=spare+DEFINITE тенджера=pot на=of Том=tom .
      clauses: 2=O
    story.5:
      say: S Том=tom | V прие=accept+PAST>be | M великодушно=magnanimous+ADVERBIAL | O загубата=loss+DEFINITE>lose-game от=from самия=self:сам+DEFINITE себе_си=self , | L2 така_че=so:така_че | S2 той=he | V2 запази=keep+PAST | O2 медала=medal+DEFINITE , | L3 а=and:а | S3 Омар=omar – | O3 цветята=flower+PLURAL+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Защо спечели Омар? | По погрешка поднесе супата на Том. | Използва редки подправки. | Журито обожаваше лук.
    - Какво запази Омар? | Цветята. | Медала. | Тенджерата.

the-last-word:
  title: Последната дума
  patterns:
    conceding-then-returning:
      name: Признаваме довод и се връщаме към своя
      shape:
        - вярно е , че S V , но S V
        - S може и да е C , но V
      notes: concede-return-with(вярно,но) concede-return-with(може_и_да,но)
    all-the-more:
      name: Причина, която усилва казаното
      shape:
        - S е още по-+C , защото S V
        - S V още повече , защото S V
      notes: all-the-more-with(още_по-) all-the-more-with(още_повече) reason-with(защото)
  sentences:
    conceding-then-returning.1:
      say: X вярно=admittedly@concede-return-with(вярно,но) , | S методът=method+DEFINITE | V е=be | C остарял=outmoded , | L2 но=but | T2 все_още=still:все_още | V2 работи=work-function | M2 по-добре=well+COMPARATIVE | M2b от=than всеки=every>any друг=other .
      clauses: 2=main
      also: (X , S V C / S , X , V C / S V C , X / X , C V S) , L2 (T2 V2) M2 M2b
      not: вярно > верен / вярна / верни @word-never-changes(вярно)
    conceding-then-returning.2:
      say: C вярно=true@concede-return-with(вярно_е,но) | V е=be , | L2 че=that-clause | S2 много=many задачи=task+PLURAL | V2 могат=can да=LINKER се=PASSIVE автоматизират=automate , | L3 но=but | S3 човешката=human+DEFINITE преценка=judgment | V3 остава=remain | C3 от_първостепенно_значение=paramount:от_първостепенно_значение .
      clauses: 2=S 3=main
      also: C V , L2 S2 V2 , L3 C3 V3 S3
      not: вярно е , че > е вярно , че @clitic-second / верен е , че @form-needed(NEUTER) / вярно е , да @that-clause-with(че)
    conceding-then-returning.3:
      say: S [ той=he ] | V може=may@concede-return-with(може_и_да,но) | Vb [ и=also:и ] да=LINKER е=be | C отшелник=recluse , | L2 но=but | T2 никога=never | V2 не=not е=AUXILIARY отказвал=refuse+PARTICIPLE | V2b да=LINKER помогне=help | R2 на=to съсед=neighbor .
      clauses: 2=main
      also: (S V) Vb C , L2 (T2 V2 V2b R2 / R2 T2 V2 V2b / V2 T2 V2b R2) / V Vb C , L2 S T2 V2 V2b R2
      not: да е отшелник > е отшелник @word-needed(да) / да отшелник @word-needed(е) / че е отшелник @verb-linker(да)
    conceding-then-returning.4:
      say: V признавам=concede+i@concede-return-with(признавам,но) , | L2 че=that-clause | V2 беше=be+PAST+you | C2 уморен=tired , | L3 но=but | S3 това=this:това>that | V3 не=not оправдава=excuse-verb | O3 пренебрежителните=disparaging+DEFINITE ти=your:ти забележки=remark+PLURAL .
      clauses: 2=O 3=main
      also: V , (V2 C2) , L3 S3 V3 O3 ~L2
    conceding-then-returning.5:
      say: X разбира_се=of-course@concede-return-with(разбира_се,но) , | V имахме=have+IMPERFECT+we | O [ своите=own:свой+DEFINITE>our ] опасения=qualm+PLURAL , | L2 но=but | V2@verb-before-new-subject остава=remain | S2 фактът=fact+DEFINITE , | L3 че=that-clause | S3 планът=plan+DEFINITE | V3 успя=succeed+PAST .
      clauses: 2=main 3=in-S2
      also: (X , V O / V , X , O / V O , X) , L2 ((V2 S2) , L3 S3 V3 / S2 , L3 S3 V3 , V2)
    all-the-more.1:
      say: S успехът=success+DEFINITE ѝ=her:ѝ | V е=be | C още=all-the-more:още@all-the-more-with(още_по-) по-забележителен=remarkable+COMPARATIVE , | L2 защото=because | S2 [ тя=she ] | V2 нямаше=have:нямам+not+IMPERFECT | O2 от=from кого=someone:кой>nobody | V2b да=LINKER взема_пример=emulate .
      also: L2 S2 V2 O2 V2b , S V C
      not: още по-забележителен > още най-забележителен @form-needed(COMPARATIVE) / всичко по-забележителен @all-the-more-with(още_по-) / още по-забележителна @adjective-agrees
    all-the-more.2:
      say: S тишината=silence+DEFINITE | V беше=be+PAST | C още=all-the-more:още@all-the-more-with(още_по-) по-обезпокоителна=unnerving+COMPARATIVE , | L2 защото=because | S2 къщата=house+DEFINITE | V2 беше=be+PAST | C2 пълна=full с=with деца=child+PLURAL .
      also: L2 S2 V2 C2 , S V C / C V S , L2 S2 V2 C2
    all-the-more.3:
      say: V ценя=value-verb+i | O посещението=visit-noun+DEFINITE Ви=your:Ви+POLITE | M още=all-the-more:още@all-the-more-with(още_повече) повече=more , | L2 защото=because | V2 сте=be+you:Вие | C2 толкова=so-degree заета=busy .
      also: (V M) O , L2 V2 C2 / L2 V2 C2 , V (O M)
      not: още повече > още много @form-needed(COMPARATIVE) / всичко повече / повече още от @fixed-expression(още_повече)
    all-the-more.4:
      say: S грешката=mistake+DEFINITE | V е=be | C още=all-the-more:още@all-the-more-with(още_по-) по-иронична=ironic+COMPARATIVE , | L2 тъй_като=because:тъй_като | V2 се=REFLEXIVE появява=appear | P2 в=in книга=book за=about точността=accuracy+DEFINITE .
      also: L2 V2 P2 , S V C / L2 S V2 P2 , V C
      not: по-иронична > най-иронична @form-needed(COMPARATIVE) / по-ироничен / по-иронично @adjective-agrees
    all-the-more.5:
      say: S тази=this библиотека=library | E ни=we+DATIVE | V е=be | C още=all-the-more:още@all-the-more-with(още_по-) по-нужна=necessary:нужен+COMPARATIVE>need , | L2 защото=because | P2 в=in околността=vicinity+DEFINITE | V2 няма=exist:няма+none | O2 друга=other .
      also: (S E V C / C E V S) , L2 (P2 V2 O2 / V2 O2 P2 / O2 P2 V2 / P2 O2 V2) / L2 (P2 V2-O2) , S E V C
    story.1:
      say: T десет=ten години=year+PLURAL след=after пристигането=arrive+VERBAL_NOUN си=own:си в=in града=town+DEFINITE | S Мия=mia | V покани=invite:поканвам+PAST | O всичките=all+DEFINITE си=own:си>her приятели=friend+PLURAL | P на=to вечеря=dinner .
    story.2:
      say: X вярно=admittedly , | T често=often | V съм=AUXILIARY+i | O@clitic-cluster ви=you-plural+ACCUSATIVE | Vb карала=make:карам+CAUSATIVE | Vc да=LINKER чакате=wait , | L2 но=but | T2 тази=this вечер=evening>tonight | V2 пристигнах=arrive+PAST+i | C2 първа=first .
      clauses: 2=main
    story.3:
      say: S приятелството=friendship+DEFINITE ви=your:ви | V е=be | C още=all-the-more:още по-ценно=precious+COMPARATIVE , | L2 защото=because | V2 дойдох=come+PAST+i | P2 тук=here | C2 като=as непозната=stranger .
    story.4:
      say: M по=by:по мълчаливо=tacit споразумение=agreement | S никой=nobody | V не=not спомена=mention+PAST , | L2 че=that-clause | S2 Лео=leo | V2 е=AUXILIARY преместил=move:премествам+PARTICIPLE>set-clock | O2 часовника=watch-noun+DEFINITE ѝ=her:ѝ | M2 с=with един=one час=hour напред=ahead .
      clauses: 2=O
    story.5:
      say: V може=may | T невинаги=always:невинаги+not | Vb да=LINKER сте=be+you:Вие | C точна=punctual , | X скъпа=dear Мия=mia , | L2 но=but | T2 винаги=always | V2 си=REFLEXIVE е=AUXILIARY струвало=worth:струва_си | V2b да=LINKER Ви=you:Вие+ACCUSATIVE чакаме=wait>wait-noun .
      clauses: 2=main
  questions:
    - Какво празнуваше Мия? | Десет години в града. | Рождения си ден. | Новото си студио.
    - Защо тя пристигна първа? | Лео беше преместил часовника ѝ. | Беше взела такси. | Другите се бяха изгубили.
