understatement:
  title: Сдержанность
  patterns:
    double-negative:
      name: Утверждение через отрицание противоположного
      shape:
        - S не лишено O
        - не могу сказать , что S не V
        - S не может не V
      notes: double-negative understatement-with(не_лишено)
      forms:
        - редкость → не редкость
        - знаем → не можем не знать
    dry-irony:
      name: Сдержанная ирония
      shape:
        - O вряд ли можно назвать C
        - S был каким угодно , только не C
      notes: understatement-with(вряд_ли) understatement-with(не_самый) understatement-with(мягко_говоря)
  sentences:
    double-negative.1:
      say: T в=at это=this время=time года=year | S колебания=fluctuate:колебание цен=price — | C не=not@understatement-with(не_редкость) редкость=rare:редкость>unusual .
      also:
        - S T — C
        - S — C T
        - T C S
      not: не редкость > нет редкость / ни редкость / без редкость @negation-with(не)
    double-negative.2:
      say: S ваше=your:ваш предложение=proposal | C не=not@double-negative лишено=deprive:лишённый>without достоинств=merit , | L2 но=but | E2 ему=it:оно | V2 нужен=need | S2 более=more:более реалистичный=realistic бюджет=budget .
      clauses: 2=main
      also:
        - ваше предложение достоинств не лишено, но ему нужен более реалистичный бюджет.
        - ваше предложение не лишено достоинств, но нужен более реалистичный бюджет.
      not: достоинств > достоинствам / достоинствами / от достоинств @verb-takes-case(лишено,GENITIVE)
    double-negative.3:
      say: S примирение=reconciliation между=between двумя=two семьями=family | T даже=even сейчас=now | C не=not@double-negative исключено=impossible:исключённый .
      also: (S T C)
    double-negative.4:
      say: S [ я=i ] | V не=not могу=can | Vb сказать=say , | L2 что=that-clause | V2 не=not>none@double-negative испытываю=feel:испытывать | O2 ностальгии=nostalgia по=for:по студенческим=student:студенческий годам=year .
      clauses: 2=O
      also:
        - V Vb , L2 S V2 O2
        - S V Vb , L2 O2 V2
    double-negative.5:
      say: S мы=we | V не=not можем=can | Vb не=not>unaware@double-negative знать=know>unaware | O о=about>of рисках=risk такого=such тяжёлого=heavy>arduous путешествия=journey .
      also:
        - O S V Vb
        - S O V Vb
        - Vb O S V
      not: не знать > ни знать @word-for-this-sense(не,ни) / нет знать @word-for-this-sense(не,нет) / не зная @verb-form-after(мочь,INFINITIVE)
    dry-irony.1:
      say: S три=three потерянных=lose:потерять+PARTICIPLE за=in:за неделю=week зонта=umbrella | X вряд_ли=hardly-ironic@understatement-with(вряд_ли) | V свидетельствуют=prove:свидетельствовать>be+proof | O о=about безупречной=impeccable>infallible памяти=memory .
      also:
        - X S V O
        - три зонта, потерянных за неделю, вряд ли свидетельствуют о безупречной памяти.
    dry-irony.2:
      say: S наша=our гостиница=hotel между=between аэропортом=airport и=and шоссе=highway | V была=be | C какой_угодно=any:какой_угодно>anything-but@understatement-with(какой_угодно) , только=only>anything-but не=not тихой=quiet>tranquil .
      also: наша гостиница между шоссе и аэропортом была какой угодно, только не тихой.
      not: только не > только нет / только ни / кроме не @fixed-pair(какой_угодно,только_не)
    dry-irony.3:
      say: M@manner-first судя_по=judging-by твоему=your сообщению=message , | S краткость=brevity — | C не=not@understatement-with(не_самая) самая=most>exactly сильная=heavy-intense>strong-point твоя=your сторона=side>strong-point .
      also:
        - S , M , C
        - S — C , M
        - судя по твоему сообщению, краткость — не самая твоя сильная сторона.
        - судя по твоему сообщению, краткость — не твоя самая сильная сторона.
        - краткость, судя по твоему сообщению, не самая твоя сильная сторона.
      not: не самая > нет самая / ни самая @negation-with(не) / не самый @adjective-agrees
    dry-irony.4:
      say: O@topic-first две=two морковки=carrot:морковка и=and холодную=cold картофелину=potato:картофелина | X вряд_ли=hardly-ironic@understatement-with(вряд_ли) | V можно=can:можно | Vb назвать=call-name:назвать>be | C роскошным=opulent ужином=dinner .
      also:
        - X V Vb (O C)
        - X O V Vb C
        - C O X V Vb
        - холодную картофелину и две морковки вряд ли можно назвать роскошным ужином.
      not: роскошным ужином > роскошного ужина / роскошному ужину / роскошном ужине @complement-case(INSTRUMENTAL)
    dry-irony.5:
      say: S её=her объяснение=explanation , полное=full технического=technical жаргона=jargon , | R новичку=beginner , | X мягко_говоря=gently:мягко_говоря>anything-but@understatement-with(мягко_говоря) , | V не=not>anything-but помогло=help:помочь>helpful .
      also:
        - S , X , (V R)
        - R S , X , V
        - X , S , (V R)
        - полное технического жаргона её объяснение, мягко говоря, не помогло новичку.
        - её полное технического жаргона объяснение, мягко говоря, не помогло новичку.
    story.1:
      say: T после=after многих=many:многие часов=hour кропотливой=painstaking работы=work-noun | S Омар=omar | V подал=serve:подать | R Саре=sara | O совершенно=completely чёрный=black именинный=birthday:именинный торт=cake .
    story.2:
      say: X вряд_ли=hardly-ironic | S это=it | C шедевр=masterpiece , | L2 но=but | S2 середина=middle | C2 не=not совсем=entirely:совсем лишена=deprive:лишённый>without вкуса=flavor .
      clauses: 2=main
    story.3:
      say: S возмущённый=indignant Омар=omar | V попытался=try:попытаться | Vb отрезать=cut:отрезать | O ломтик=slice , | L2 и=and | S2 нож=knife | V2 сломался=break-intransitive:сломаться .
      clauses: 2=main
    story.4:
      say: T тут=then:тут | V@verb-before-new-subject пришёл=arrive:прийти | S Том=tom | M с=with безупречным=impeccable тортом=cake , | O2 который=RELATIVE | S2 Сара=sara | V2 заказала=order:заказать | T2 ещё=already:ещё за=beforehand:за неделю=week .
      clauses: 2=in-M
    story.5:
      say: T после=after десяти=ten лет=year брака=marriage , | X@aside-after-phrase дорогой=dear , | S это=this бедствие=calamity | V не=not стало=become:стать>be | C полной=full>wholly неожиданностью=unexpected:неожиданность .
  questions:
    - Что произошло, когда Омар попытался отрезать ломтик? | Сломался нож. | Упала тарелка. | Он порезал палец.
    - Почему Том принёс торт? | Его заказала Сара. | Омар попросил о помощи. | Он остался в ресторане.

speeches:
  title: Речи
  patterns:
    rhetorical-question:
      name: Вопрос, не требующий ответа
      shape:
        - кто из нас не V ?
        - неужели S V ?
        - разве S V ?
      notes: rhetorical-question particle-first(неужели)
    balanced-opposites:
      name: Равновесие противоположностей
      shape:
        - S V M , а V M
        - S C , а S C
        - не V , а V
      notes: parallel-halves whereas-with(а) fixed-pair(не,а)
  sentences:
    rhetorical-question.1:
      say: S кто=who@rhetorical-question из=from>among нас=we | T никогда=never | V не=not поддавался=succumb | O искушению=temptation | Vb отложить=postpone:отложить | Ob трудную=difficult задачу=task ?
      also: S V T O Vb Ob
      not: поддавался > поддавались / поддаёмся / поддаваться @word-agrees-with(поддавался,кто)
    rhetorical-question.2:
      say: O что=what@rhetorical-question | V подумают=think:подумать | Ob о=about нас=we | S потомки=posterity , | L2 если=if | S2 мы=we | V2 растратим=squander:растратить | O2 всё=everything , | O3 что=RELATIVE | V3 унаследовали=inherit:унаследовать ?
      clauses: 3=in-O2
      also:
        - O ((V Ob) S / S (V Ob) / V S Ob) , L2 S2 V2 O2 , O3 V3
        - L2 S2 V2 O2 , O3 V3 , O ((V Ob) S / S (V Ob) / V S Ob)
    rhetorical-question.3:
      say: S какая=which>what@rhetorical-question польза=use-benefit | M@no-verb-be от=from:от большого=great-degree таланта=talent , | L2 если=if>without | V2 нет=not:нет>without | S2 упорства=tenacity , | L3 чтобы=so-that | V3 закончить=finish:закончить | O3 работу=work-noun ?
      clauses: 3=under-2
      also:
        - L2 V2 S2 , L3 V3 O3 , S M
        - какая от большого таланта польза, если нет упорства, чтобы закончить работу?
        - какая польза от большого таланта, если нет упорства закончить работу?
      not: какая > что @word-for-this-sense(какая,что) / какой / какую @adjective-agrees
    rhetorical-question.4:
      say: X@particle-first(разве) разве=QUESTION>how@rhetorical-question | V могла=can бы=CONDITIONAL | S я=i | Vb оправдывать=condone | O такую=such чёрствость=callous:чёрствость>callous+behavior | L2 и=and | X2 при_этом=nevertheless:при_этом | V2 называть=call-name | O2 себя=self | C2 врачом=doctor ?
      clauses: 2=main
      also:
        - X (V S) Vb O L2 (X2 V2-O2-C2)
        - X (V S) Vb O L2 V2 (X2 O2) C2
    rhetorical-question.5:
      say: X@particle-first(неужели) неужели=really:неужели+QUESTION@rhetorical-question | S вы=you-plural | V верите=believe , | L2 что=that-clause | S2 чистая=clean вода=water — | C2 всего_лишь=only:всего_лишь товар=commodity , | M2 как=like-similar любой=any другой=other ?
      clauses: 2=O
      also:
        - неужели вы верите, что чистая вода — товар, как любой другой?
        - верите ли вы, что чистая вода — всего лишь товар, как любой другой?
        - верите ли вы, что чистая вода — товар, как любой другой?
        - S X V , L2 S2 — C2 , M2
      not: неужели > ли @particle-second(ли) / чтобы / действительный @particle-first(неужели)
    balanced-opposites.1:
      say: S доверие=trust-noun | V строится=build:строиться | T годами=year+during , | L2 а=but:а@parallel-halves | V2 теряется=lose:теряться | T2 за=in:за секунды=second-time .
      clauses: 2=main
      also:
        - S (V T) , L2 (V2 T2)
        - V S T , L2 V2 T2
      not: теряется > теряет @transitive-pair(теряться,терять) / теряться / теряются @verb-agrees
    balanced-opposites.2:
      say: S слава=fame | C шумна=noisy>loud и=and мимолётна=ephemeral , | L2 а=whereas:а@parallel-halves | S2 подлинная=genuine дружба=friendship | C2 тиха=quiet и=and долговечна=lasting:долговечный .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - слава мимолётна и шумна, а подлинная дружба долговечна и тиха.
        - слава мимолётна и шумна, а подлинная дружба тиха и долговечна.
        - слава шумна и мимолётна, а подлинная дружба долговечна и тиха.
    balanced-opposites.3:
      say: S мы=we | V пришли=come:прийти | Vb не=not@fixed-pair(не,а) сетовать=lament | O на=on прошлое=past-noun , | L2 а=but-rather | V2 готовиться=prepare:готовиться | O2 к=to>for будущему=future .
      clauses: 2=main
      also:
        - мы пришли готовиться к будущему, а не сетовать на прошлое.
        - S Vb O V , L2 V2 O2
      not: а > чем / кроме / или @fixed-pair(не,а)
    balanced-opposites.4:
      say: M в=in уединении=solitude | S я=i | V научился=learn:научиться | Vb понимать=understand | O себя=self , | L2 а=and:а@parallel-halves | M2 в=in общении=companionship — | O2@repeat-left-out других=other .
      clauses: 2=main
      also:
        - S (V M) Vb O , L2 M2 — O2
        - O S V Vb M , L2 O2 — M2
        - S V Vb O M , L2 O2 — M2
        - Vb O S V M , L2 O2 — M2
        - M2 S V Vb O2 , L2 M — O
      not: других > другие @animate-object / другим / другими @object-case(ACCUSATIVE)
    balanced-opposites.5:
      say: M с=with каждым=every новым=new другом=friend | S наши=our печали=sorrow | V убывают=diminish:убывать , | L2 а=and:а@parallel-halves | S2 радости=joy | V2 множатся=multiply .
      clauses: 2=main
      also:
        - S (M V) , L2 S2 V2
        - S V , L2 S2 V2 M
        - с каждым новым другом наши радости множатся, а печали убывают.
    story.1:
      say: S город=town | V планировал=plan-verb | Vb снести=demolish:снести | O старый=old заброшенный=derelict мост=bridge , | L2 и=and>so | S2 господин_Силва=mr-silva | V2 поднялся=rise:подняться>stand-up , | L3 чтобы=so-that | V3 взять_слово=speak:взять_слово .
      clauses: 2=main 3=under-2
    story.2:
      say: S кто=who>which из=from>of вас=you-plural | T в=in детстве=child:детство | V не=not учился=learn | Vb рыбачить=fish-verb | P с=from:с этого=this>that моста=bridge ?
    story.3:
      say: S он=it:он | V поддерживал=support | O нас=we | T в=in нашей=our молодости=youth , | L2 а=and:а | S2 мы=we | V2 должны=must | V2b поддержать=support:поддержать | O2 его=it:он | T2 в=in его=its старости=old-age .
      clauses: 2=main
    story.4:
      say: T после=after оглушительных=resounding аплодисментов=applause | S кто-то=someone | V спросил=ask:спросить , | T2 сколько=how-much>how-long времени=time>how-long | V2 займёт=take-time:занять | S2 планирование=plan-verb:планирование ремонта=repair-noun .
      clauses: 2=O
    story.5:
      say: S господин_Силва=mr-silva | V достал=take-out:достать>take | P из=from сумки=bag | O подробнейшие=detailed+SUPERLATIVE>meticulous чертежи=technical-drawing , | O2 которые=RELATIVE | V2 закончил=finish:закончить | T2 двадцатью=twenty годами=year раньше=earlier .
      clauses: 2=in-O
  questions:
    - О чём господин Силва напомнил слушателям? | Как они учились рыбачить. | Как они ходили в школу. | Как случилось большое наводнение.
    - Что было у него в сумке? | Чертежи для ремонта. | Фотографии жены. | Камень из кладки моста.

contracts:
  title: Договоры
  patterns:
    rights-and-duties:
      name: Права и обязанности
      shape:
        - S вправе V
        - S обязан V
        - S имеет право на O
      notes: formal-right-with(вправе) formal-duty-with(обязан)
      forms: он обязан, она обязана, они обязаны
    remote-condition:
      name: На маловероятный случай
      shape:
        - в случае если S V , S V
        - в случае … S V
      notes: remote-condition-with(в_случае) preposition-takes-case(в_случае,GENITIVE)
      forms: если возникнет спор → в случае возникновения спора
  sentences:
    rights-and-duties.1:
      say: S арендатор=tenant | V вправе=entitled@formal-right-with(вправе) | Vb пользоваться=use:пользоваться | O садом=garden | L2 и=and | V2 обязан=obliged@formal-duty-with(обязан) | V2b ухаживать=maintain:ухаживать | O2 за=for:за ним=it:он .
      clauses: 2=main
      also: S V Vb O L2 V2 O2 V2b
      not: обязан > обязано / обязаны @verb-agrees / обязанность @formal-duty-with(обязан)
    rights-and-duties.2:
      say: S все=all сотрудники=employee | V обязаны=obliged>require@formal-duty-with(обязаны) | Vb соблюдать=comply>adhere | O строгие=strict>stringent правила=rule безопасности=safety | P в=in лаборатории=laboratory .
      also:
        - (S P) V Vb O
        - S V Vb P O
      not: обязаны > обязан / обязано @verb-agrees / требуются @formal-duty-with(обязаны)
    rights-and-duties.3:
      say: S договор=contract | V предусматривает=stipulate , | L2 что=that-clause | S2 мы=we | V2 обязаны=obliged>must@formal-duty-with(обязаны) | V2b оплачивать=pay:оплачивать | O2 каждый=every счёт=invoice | T2 в_течение=within тридцати=thirty дней=day .
      clauses: 2=O
      also: S V , L2 (S2 V2 (V2b O2 T2) / (S2 O2) V2 V2b T2 / (S2 T2) V2 V2b O2)
    rights-and-duties.4:
      say: M@manner-first как=as единственная=sole наследница=beneficiary:наследница , | S вы=you:вы+POLITE | V имеете=have | O право=right-entitlement@formal-right-with(иметь_право) | Vb принять=accept:принять | Ob наследство=inheritance | L2 или=or | V2 отказаться=refuse:отказаться | O2 от=from:от него=it:оно>inheritance .
      clauses: 2=main
      also: (M , S / S , M ,) V O Vb Ob L2 (V2 O2)
    rights-and-duties.5:
      say: S каждый=every участник=participant | V имеет=have | O право=right-entitlement@formal-right-with(иметь_право) на=on>to анонимность=anonymity , | O2 которое=RELATIVE | S2 исследователи=researcher | V2 обязаны=obliged>have+duty@formal-duty-with(обязаны) | V2b защищать=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 V2b S2
      not: на > к / для / о @verb-takes-preposition(иметь_право,на)
    remote-condition.1:
      say: L2 [ в=in случае=case@remote-condition-with(в_случае_если) ] если=if | S2 любая=any из=from>of сторон=party-contract | V2 не=not>fail-to выполнит=fulfill:выполнить | O2 [ свои=its:свой ] договорные=contractual обязательства=obligation , | S соглашение=agreement | T немедленно=immediately:немедленно | V утратит_силу=end-verb:утратить_силу .
      also:
        - L2 S2 V2 O2 , S V T
        - S (T V) , L2 S2 V2 O2
    remote-condition.2:
      say: M@manner-first в=in>if случае=case>if@remote-condition-with(в_случае) несвоевременного=on-time:несвоевременный+not погашения=repay:погашение кредита=loan | V будут=FUTURE | Vb начислены=accrue:начислить+PASSIVE | S@new-subject-last дополнительные=additional проценты=interest-money .
      also: (M V-Vb S)
      not: несвоевременного погашения > несвоевременное погашение / несвоевременном погашении / несвоевременному погашению @preposition-takes-case(в_случае,GENITIVE)
    remote-condition.3:
      say: M@manner-first в=in маловероятном=unlikely случае=case@remote-condition-with(в_случае) [ возникновения=arise:возникновение ] спора=dispute | C посредником=intermediary>mediate | V выступит=act:выступить>mediate | S@new-subject-last независимый=independent эксперт=expert .
      also:
        - M S (V C)
        - (S V C / C V S) M
        - S M V C
      not: спора > спор / спору / споре @preposition-takes-case(в_случае,GENITIVE)
    remote-condition.4:
      say: M@manner-first при=at:при>if@remote-condition-with(при_возникновении) возникновении=arise:возникновение [ каких-либо=any:какой-либо ] сомнений=doubt-noun в=in>about подлинности=authenticity картины=painting | S мы=we | V возместим=refund-verb:возместить | O её=its:её полную=full>whole стоимость=cost-noun>price .
      also:
        - S (M V-O)
        - при возникновении каких-либо сомнений в подлинности картины мы возместим полную её стоимость.
        - мы возместим полную стоимость картины при возникновении каких-либо сомнений в её подлинности.
      not: возникновении > возникновения / возникновение / возникнуть @preposition-takes-case(при,PREPOSITIONAL)
    remote-condition.5:
      say: M@manner-first в=in>if случае=case>if@remote-condition-with(в_случае) отказа=withdraw:отказ от=from:от сделки=sale:сделка | S покупатели=buyer | Mb безвозвратно=irrevocably | V лишатся=forfeit:лишиться | O задатка=deposit:задаток .
      also:
        - (M S) (Mb V-O)
        - S (Mb V-O) M
    story.1:
      say: L2 прежде_чем=before:прежде_чем | V2 оставить=leave-behind:оставить | O2 кошку=cat | P2 у=at:у>with Мии=mia , | S господин_Силва=mr-silva | V вручил=hand-verb:вручить | R ей=she | O подробный=detailed договор=contract .
    story.2:
      say: S кошка=cat | V имеет=have>entitled | O право=right-entitlement>entitled на=on>to диван=sofa , | L2 а=and:а | S2 вы=you:вы | V2 обязаны=obliged | V2b подавать=serve | O2 завтрак=breakfast | T2 в=at пять=five утра=morning .
      clauses: 2=main
    story.3:
      say: L2 в=in случае=case если=if | S2 вы=you:вы | V2 не=not>fail-to проснётесь=wake-up:проснуться , | S кошка=cat | M без=without промедления=delay:промедление | V предъявит=express:предъявить | O претензию=grievance .
    story.4:
      say: S Мия=mia | M усердно=diligently | V соблюдала=obey:соблюдать | O договор=contract | L2 и=and | T2 за=for:за целую=whole:целый неделю=week | T2b ни_разу=never:ни_разу | V2 не=not опоздала=late:опоздать .
      clauses: 2=main
    story.5:
      say: L2 когда=when-link | S2 господин_Силва=mr-silva | V2 вернулся=return:вернуться , | S её=her изумлённые=astonished клиенты=client | V умоляли=beg | O его=he | Vb продлить=prolong:продлить | Ob договор=contract .
  questions:
    - Что Мия была обязана делать по договору? | Подавать завтрак в пять утра. | Поливать сад. | Звонить каждый вечер.
    - Почему клиенты хотели продлить договор? | Мия наконец перестала опаздывать. | Мия снизила цены. | Им нравилось играть с кошкой.

research:
  title: Исследования
  patterns:
    to-what-extent:
      name: В какой мере что-то верно
      shape:
        - S V , в какой мере S V
        - S C лишь в той мере , в какой …
      notes: extent-with(в_какой_мере) extent-with(насколько) relative-correlative(в_какой,в_той_мере)
    denying-an-inference:
      name: Как отвергнуть поспешный вывод
      shape:
        - S ещё не означает , что S V
        - то , что S V , ещё не значит , что S V
        - из этого не следует , что S V
      notes: deny-inference-with(ещё_не_значит) deny-inference-with(не_следует) that-clause-with(что)
  sentences:
    to-what-extent.1:
      say: P в=in исследовании=study-noun | V изучается=examine:изучаться , | M2 в=in>to какой=which мере=extent@extent-with(в_какой_мере) | S2 нехватка=lack-noun сна=sleep-noun | V2 влияет=affect | O2 на=on когнитивные=cognitive способности=ability .
      clauses: 2=S
      also: P V , M2 (S2 O2 V2 / V2 (S2 O2) / O2 V2 S2)
      not: какой мере > какая мера / какую меру / каком мере @fixed-expression(в_какой_мере)
    to-what-extent.2:
      say: S мы=we | T пока=yet:пока | V не=not знаем=know , | M2 насколько=how:насколько>extent@extent-with(насколько) | S2 шум=noise | V2 мешает=hinder | O2 общению=communication китов=whale .
      clauses: 2=O
      also:
        - (S (V T) / T S V) , M2 (S2 V2 O2 / V2 (S2 O2) / O2 V2 S2)
        - M2 S2 V2 O2 , (S T) V
    to-what-extent.3:
      say: S гипотеза=hypothesis | C полезна=useful | M лишь=only:лишь в=in>to той=that мере=extent@extent-with(в_той_мере) , | M2 в=in какой=RELATIVE | O2 её=it:она | V2 можно=can:можно | V2b проверить=test-verb:проверить .
      clauses: 2=in-M
      also: S (C M) , M2 (O2 V2 V2b / V2 (O2 V2b))
      not: какой > что / чём / какую @relative-correlative(в_какой,в_той_мере)
    to-what-extent.4:
      say: S я=i | V недооценила=underestimate:недооценить , | M2 до=to:до какой=which степени=degree@extent-with(до_какой_степени) | S2 мои=my [ собственные=own ] предубеждения=preconception | V2 могут=can | V2b исказить=skew:исказить | O2 результаты=result .
      clauses: 2=O
      also:
        - S V , M2 S2 V2 O2 V2b
        - M2 S2 V2 V2b O2 , S V
      not: какой степени > какая степень / какую степень / какого степени @fixed-expression(до_какой_степени)
    to-what-extent.5:
      say: M в=in>to какой=which мере=extent@extent-with(в_какой_мере) | S точность=accuracy ваших=your:ваш прогнозов=forecast | V зависит=depend | O от=from:от>on местных=local метеорологических=meteorological данных=data ?
      also:
        - M V (S O)
        - S M V O
        - M O V S
    denying-an-inference.1:
      say: S корреляция=correlation между=between двумя=two явлениями=thing:явление | V [ ещё=yet ] не=not означает=mean:означать@deny-inference-with(ещё_не_означает) , | L2 что=that-clause | S2 одно=one | V2 вызывает=cause | O2 другое=other .
      clauses: 2=O
      not: что > чем / которое / как @that-clause-with(что)
    denying-an-inference.2:
      say: S то=that , | L2 что=that-clause>because | O2@topic-first теорию=theory | V2 поддерживает=support | S2@new-subject-last выдающийся=eminent профессор=professor , | V [ ещё=yet ] не=not значит=mean@deny-inference-with(ещё_не_значит) , | L3 что=that-clause | S3 она=it:она | C3 верна=true>correct .
      clauses: 2=in-S 3=O
      also: S , L2 S2 V2 O2 , V , L3 S3 C3
      not: то > это / тот / того @fixed-pair(то,что)
    denying-an-inference.3:
      say: S изменение=change-noun | C почти=almost незаметно=imperceptible , | L2 но=but | M2 из=from этого=it | V2 не=not следует=follow-logically@deny-inference-with(не_следует) , | L3 что=that-clause | O3 его=it:оно | V3 можно=can:можно | V3b игнорировать=ignore .
      clauses: 2=main 3=S2
      also: S C , L2 M2 V2 , L3 V3 (O3 V3b)
      not: из этого > от этого / с этого @verb-takes-preposition(следовать,из) / из это @preposition-takes-case(из,GENITIVE)
    denying-an-inference.4:
      say: S то=that , | L2 что=that-clause | S2 эти=this артефакты=artifact | V2 найдены=find:найти+PASSIVE | P2 здесь=here , | V [ ещё=yet ] не=not доказывает=prove@deny-inference-with(не_доказывает) , | L3 что=that-clause | S3 они=they | V3 [ были=be ] изготовлены=make:изготовить+PASSIVE | P3 здесь=here .
      clauses: 2=in-S 3=O
      also:
        - S , L2 (S2 (V2 P2) / P2 V2 S2) , V , L3 S3 (V3 P3)
        - то, что эти артефакты были найдены здесь, ещё не доказывает, что они изготовлены здесь.
    denying-an-inference.5:
      say: M на_основании=from:на_основании столь=such:столь скудных=meager данных=data>evidence | V нельзя=can:нельзя+not@deny-inference-with(нельзя_заключить) | Vb заключить=conclude:заключить , | L2 что=that-clause | S2 эта=this пищевая_добавка=food-additive | C2 безвредна=harmless:безвредный .
      clauses: 2=O
      also:
        - V (M Vb) , L2 S2 C2
        - V Vb , L2 S2 C2 , M
    story.1:
      say: S Нина=nina | V выясняла=identify:выяснять>measure , | M2 в=in>to какой=which мере=extent | S2 цвет=color | V2 влияет=influence-verb | O2 на=on поведение=behavior пчёл=bee .
      clauses: 2=O
    story.2:
      say: S результаты=result | V казались=seem | C однозначными=unequivocal , | L2 поскольку=because:поскольку | S2 почти=almost каждая=every пчела=bee | V2 летела=fly | P2 к=to синим=blue цветам=flower у=next-to:у забора=fence Сары=sara .
    story.3:
      say: S то=that>fact , | L2 что=that-clause | S2 они=they | P2 там=there | V2 собираются=gather , | V ещё=yet не=not доказывает=prove , | L3 что=that-clause | S3 они=they | V3 предпочитают=prefer | O3 синий=blue цвет=color .
      clauses: 2=in-S 3=O
    story.4:
      say: V оказалось=turn-out:оказаться , | L2 что=that-clause | S2 маленькая=small дочь=daughter Сары=sara | M2 украдкой=surreptitiously | V2 угощала=serve:угощать | O2 пчёл=bee | M2b сахарной=sugar:сахарный водой=water .
      clauses: 2=S
    story.5:
      say: S Нина=nina | V пересмотрела=revise:пересмотреть | O методологию=methodology | L2 и=and | P2 в=in опубликованной=publish:опубликовать+PARTICIPLE статье=article | V2 поблагодарила=thank:поблагодарить | O2 свою=her:свой самую=most юную=young:юный коллегу=colleague .
      clauses: 2=main
  questions:
    - Почему пчёлы собирались у забора? | Девочка угощала их сахарной водой. | Они предпочитали синие цветы. | Там не было ветра.
    - Кого Нина поблагодарила в своей статье? | Дочь Сары. | Своего профессора. | Господина Силву.

diplomacy:
  title: Дипломатия
  patterns:
    softened-disagreement:
      name: Мягкое несогласие
      shape:
        - при всём уважении , не V ли S ?
        - возможно , S V , но S , кажется , не V
      notes: soften-with(при_всём_уважении) soften-with(возможно) question-particle-after-focus(ли)
    tactful-refusal:
      name: Тактичный отказ
      shape:
        - S V , но , боюсь , вынужден V
        - к сожалению , S не V
      notes: tactful-refusal-with(вынужден) tactful-refusal-with(к_сожалению)
      forms: он вынужден, она вынуждена, мы вынуждены
  sentences:
    softened-disagreement.1:
      say: X при_всём_уважении=with-all-due-respect@soften-with(при_всём_уважении) , | V@verb-first-in-question не=SOFTENER окажется=turn-out:оказаться>may+be | Xb ли=whether | S эта=this тактика=tactic | C несколько=somewhat контрпродуктивной=counterproductive ?
      also:
        - V Xb S , X , C
        - V Xb S C , X
        - X , V Xb C S
      not: не окажется ли > не ли окажется / ли не окажется @question-particle-after-focus(ли) / если не окажется @word-for-this-sense(ли,если)
    softened-disagreement.2:
      say: S [ я=i ] | V понимаю=understand | O твою=your досаду=frustration , | L2 но=but | C2 не=not уверен=certain@soften-with(не_уверен) , | L3 что=that-clause | S3 он=he | V3 действовал=act | M3 со_зла=malice:со_зла+because-of .
      clauses: 2=main 3=O2
      also:
        - (S (V O) / O S V) , L2 C2 , L3 (S3 (V3 M3) / V3 S3 M3)
        - V O , L2 S C2 , L3 S3 V3 M3
    softened-disagreement.3:
      say: X вполне_возможно=quite-possibly@soften-with(вполне_возможно) , | S ты=you | C прав=right-person , | L2 но=but | X2@particle-first(разве) разве=QUESTION | S2 более=more:более примирительный=conciliatory тон=tone | V2 не=not помог=help:помочь бы=CONDITIONAL | R2 нам=we | M2 больше=more ?
      clauses: 2=main
      also: (X , S / S , X ,) C , L2 X2 (S2 (V2 R2) M2 / V2 R2 (M2 S2) / R2 V2 M2 S2)
    softened-disagreement.4:
      say: S мы=we | V смотрим=look>see | O на=at:на дело=matter | M несколько=somewhat>slightly@soften-with(несколько) иначе=differently , | L2 поскольку=because:поскольку | S2 рентабельность=profitability — | C2 не=not единственная=sole наша=our забота=concern .
      also:
        - (S (V O M) / O S V M) , L2 S2 — C2
        - L2 S2 — C2 , S (V O M)
        - мы смотрим на дело несколько иначе, поскольку рентабельность — не наша единственная забота.
      not: несколько иначе > некоторый иначе / нескольких иначе @soften-with(несколько) / несколько иной @form-needed(ADVERBIAL)
    softened-disagreement.5:
      say: X возможно=perhaps@soften-with(возможно) , | S я=i | V ошибаюсь=mistaken:ошибаться , | L2 но=but | S2 эти=this цифры=figure-number , | X2 кажется=seem , | V2 не=not подтверждают=confirm>substantiate | O2 ваши=your:ваш слова=word>claim-noun .
      clauses: 2=main
      also: (X , S / S , X ,) V , L2 (S2 , X2 , (V2 O2) / , X2 , S2 (V2 O2) / O2 S2 , X2 , V2)
      not: кажется > кажутся / кажусь / казаться @word-never-changes(кажется)
    tactful-refusal.1:
      say: S я=i | M [ очень=very ] | V ценю=appreciate | O ваше=your:ваш щедрое=generous предложение=proposition , | L2 но=but>although , | X2@aside-after-phrase боюсь=fear-verb>regret , | V2 вынуждена=must:вынужден@tactful-refusal-with(вынуждена) | V2b отказаться=refuse:отказаться>decline .
      clauses: 2=main
      also:
        - (S M V O / O S M V) , L2 (, X2 , V2 V2b / V2 , X2 , V2b)
        - M V O , L2 , X2 , S V2 V2b
        - очень ценю ваше щедрое предложение, но, боюсь, вынуждена отказаться.
      not: вынуждена > вынужден @form-matches-speaker / вынуждаю / вынудить @tactful-refusal-with(вынуждена)
    tactful-refusal.2:
      say: X к_сожалению=unfortunately>regret@tactful-refusal-with(к_сожалению) , | T в=in этом=this году=year | S мы=we | V не=not имеем=have>able | O возможности=possibility>able | Vb субсидировать=subsidize | Ob ваш=your:ваш фестиваль=festival .
      also:
        - X , S (T V-O-Vb-Ob)
        - (S T) , X , V O Vb Ob
        - S , X , (T V-O-Vb-Ob)
        - T , X , S V O Vb Ob
        - X , S V O (T Vb) Ob
      not: субсидировать > субсидируем / субсидируя / субсидировали @form-needed(INFINITIVE)
    tactful-refusal.3:
      say: S я=i | C тронута=touched | M вашим=your:ваш доверием=trust-noun , | L2 но=but | V2 предпочла=prefer:предпочесть бы=CONDITIONAL@tactful-refusal-with(предпочла_бы) | V2b не=not выступать=act:выступать | C2 посредником=intermediary .
      clauses: 2=main
      also:
        - (S C M / M S C) , L2 V2 (V2b C2)
        - C M , L2 S V2 V2b C2
      not: предпочла > предпочту / предпочесть @verb-form-before(бы,PAST) / предпочёл @form-matches-speaker
    tactful-refusal.4:
      say: S я=i | X бы=CONDITIONAL | M с_радостью=gladly | V отредактировал=edit:отредактировать | O антологию=anthology , | L2 но=but , | X2 к_сожалению=unfortunately@tactful-refusal-with(к_сожалению) , | S2 мой=my график=schedule | C2 заполнен=full:заполненный .
      clauses: 2=main
      also: (S (X M) V O / S M V X O / O S (X M) V / S X V O M) , L2 (, X2 , S2 C2 / S2 , X2 , C2)
    tactful-refusal.5:
      say: L2 хотя=although | S2 мы=we | C2 не=not против=against>averse | O2 сотрудничества=collaboration в=in будущем=future>future-adj , | Vb@topic-first принять=accept:принять | O эти=this условия=terms | S мы=we , | X к_сожалению=unfortunately@tactful-refusal-with(к_сожалению) , | V не=not можем=can .
      also:
        - L2 S2 C2 O2 , ((X , S / S , X ,) V (Vb O) / O S , X , (V Vb) / X , (Vb O) S V)
        - (X , S / S , X ,) V Vb O , L2 S2 C2 O2
    story.1:
      say: S Омар=omar , | V2@relative-after-noun считавший=consider-regard+PARTICIPLE | O2 себя=self | C2 гитаристом-виртуозом=guitar:гитарист+virtuoso , | V предложил=offer:предложить | T каждый=every вечер=evening | Vb играть=play-music | P в=in ресторане=restaurant Тома=tom .
      clauses: 2=in-S
    story.2:
      say: L2 как=how>although ни=PARTICLE | V2 ценю=value-verb | S2 я=i | O2 твоё=your предложение=offer-noun , | S я=i | V не=not могу=can | Vb лишить=deprive:лишить | O семью=family | Ob твоего=your общества=companionship:общество .
    story.3:
      say: S ты=you | C очень=very заботлив=thoughtful , | L2 но=but , | X2 пожалуй=perhaps:пожалуй , | M2 слегка=slightly | V2 переоцениваешь=overestimate | O2 нашу=our жертву=sacrifice .
      clauses: 2=main
    story.4:
      say: T наконец=finally | S Том=tom | V признался=confess:признаться , | L2 что=that-clause | S2 печальные=melancholy песни=song Омара=omar | T2 однажды=once:однажды | V2 заставили=CAUSATIVE | O2 двух=two клиентов=customer | V2b расплакаться=cry:расплакаться .
      clauses: 2=O
    story.5:
      say: T теперь=now:теперь | S Омар=omar | V играет=play-music | Tb только=only перед=before:перед закрытием=closing-time , | L2 и=and | S2 гости=guest | V2 расходятся=disperse | T2 за=within:за несколько=a-few минут=minute .
      clauses: 2=main
  questions:
    - Почему Том сначала отказался? | Клиенты плакали от песен Омара. | Омар просил слишком много денег. | Ресторан был слишком мал.
    - Когда Омар играет теперь? | Перед закрытием. | В обед. | Только в дни рождения.

literature:
  title: Литература
  patterns:
    setting-a-scene:
      name: Как нарисовать картину
      shape:
        - P V S
        - S V P , и P V S
      notes: place-first new-subject-last imperfective-for-ongoing
    foreshadowing:
      name: Намёк на то, что впереди
      shape:
        - S и не подозревал , что S V
        - E суждено было V
        - E предстояло V
      notes: foreshadow-with(суждено_было) foreshadow-with(предстояло) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S озеро=lake | V мерцало=shimmer+IMPERFECTIVE@imperfective-for-ongoing | P в=in лунном_свете=moonlight , | L2 и=and | P2 по=through:по долине=valley | V2@verb-before-new-subject разносился=echo-verb:разноситься | S2@new-subject-last звон=ring-verb:звон далёкого=distant колокола=bell .
      clauses: 2=main
      also: (S (V P) / P (S V)) , L2 (S2 (V2 P2) / P2 (S2 V2))
    setting-a-scene.2:
      say: P в=at конце=end фруктового_сада=orchard | V@verb-before-new-subject стоял=stand+IMPERFECTIVE@imperfective-for-ongoing | S@new-subject-last строгий=strict>austere дом=house с=with шаткой=rickety деревянной=wooden лестницей=staircase .
      also:
        - S V P
        - V P S
      not: стоял > постоял @imperfective-for-ongoing / стояла / стояло @verb-agrees-gender
    setting-a-scene.3:
      say: P снаружи=outside-adv:снаружи | V@verb-before-new-subject бушевал=blow:бушевать+IMPERFECTIVE@imperfective-for-ongoing | S@new-subject-last шторм=gale , | L2 а=whereas:а>while | P2 внутри=inside-adv | S2 путники=traveler:путник | V2 теснились=huddle:тесниться | P2b вокруг=around мерцающей=flicker+PARTICIPLE свечи=candle .
      clauses: 2=main
      also: (S (V P) / P (S V)) , L2 ((P2 S2) V2 P2b / P2 P2b V2 S2 / S2 V2 P2 P2b)
      not: бушевал > бушевала / бушевало @verb-agrees-gender / был бушевать @word-not-needed(был)
    setting-a-scene.4:
      say: P высоко=high-adv>high над=over спящим=sleep+PARTICIPLE городом=town , | Pb на=on вычурном=ornate железном=iron:железный балконе=balcony , | V@verb-before-new-subject примостилась=perch@verb-agrees-gender | S@new-subject-last одинокая=solitary сова=owl .
      also:
        - P (S V) Pb
        - Pb P V S
        - S V (P Pb)
        - P , Pb , S V
    setting-a-scene.5:
      say: S вода=water>tide | V убывала=ebb+IMPERFECTIVE@imperfective-for-ongoing , | L2 и=and | P2 в=in пустой=empty гавани=harbor | V2 пахло=smell+IMPERSONAL@impersonal-no-subject | M2 солью=salt+INSTRUMENTAL .
      clauses: 2=main
      also: (S V) , L2 (P2 V2-M2)
      not: пахло > пах / пахли @impersonal-no-subject / было пахло @word-not-needed(было)
    foreshadowing.1:
      say: S она=she | V [ и=EMPHASIS ] не=not подозревала=suspect>know@foreshadow-with(и_не_подозревала) , | L2 что=that-clause | S2 этот=this пустяк=trifle | V2 изменит=change:изменить+FUTURE@reported-tense-stays | O2 ход=course-direction её=her жизни=life .
      clauses: 2=O
      also: L2 S2 V2 O2 , S V
      not: изменит > будет изменить @word-not-needed(будет) / изменить @verb-agrees / изменится @transitive-pair(измениться,изменить)
    foreshadowing.2:
      say: T годы=year спустя=later:спустя | E ему=he+DATIVE | V предстояло=about-to:предстоять@foreshadow-with(предстояло) | Vb вспомнить=remember:вспомнить | O её=her загадочную=inscrutable:загадочный улыбку=smile-noun | L2 и=and | T2 наконец=finally | V2 понять=understand:понять | O2 её=its:её смысл=meaning .
      clauses: 2=main
      also:
        - (T E-V) Vb O L2 (T2 V2) O2
        - спустя годы ему предстояло вспомнить её загадочную улыбку и наконец понять её смысл.
      not: ему > он / его / нём @experiencer-case(DATIVE)
    foreshadowing.3:
      say: S никто=nobody из=from>of нас=we | T тогда=at-that-time@foreshadow-with(тогда) | V не=not подозревал=suspect , | L2 что=that-clause | S2 тихий=quiet>gentle дождь=rain | V2 предвещает=herald@reported-tense-stays | O2 наводнение=flood века=century .
      clauses: 2=O
      also: (T S V / S V T) , L2 S2 V2 O2
    foreshadowing.4:
      say: E этому=this>it лету=summer+DATIVE | V суждено=must:суждено@foreshadow-with(суждено_было) было=PAST | Vb стать=become:стать>be | C их=their последним=last общим=together:общий летом=summer | T перед=before:перед разладом=rift между=between семьями=family .
      also:
        - T E V Vb C
        - V E Vb C T
        - этому лету было суждено стать их последним общим летом перед разладом между семьями.
        - этому лету суждено было стать последним общим летом перед разладом между их семьями.
        - этому лету суждено было стать последним их общим летом перед разладом между семьями.
      not: этому лету > это лето / этого лета / этом лете @verb-takes-case(суждено,DATIVE)
    foreshadowing.5:
      say: S время=time | T ещё=yet>eventually@foreshadow-with(ещё) | V докажет=prove:доказать+FUTURE>vindicate | O мою=my>i правоту=right-person:правота>vindicate , | L2 но=but | T2 в=in тот=that вечер=evening | O2 моё=my предупреждение=warning | V2 встретили=meet:встретить+IMPERSONAL>receive | M2 насмешками=derision .
      clauses: 2=main
      also: (S ((T-V O) / T-O-V) / O (S T-V)) , L2 (T2 O2 V2-M2)
    story.1:
      say: P над=over рекой=river | V@verb-before-new-subject стелился=lie:стелиться | S@new-subject-last туман=fog , | L2 и=and | S2 сиротливая=forlorn фигура=figure-person | V2 сидела=sit | M2 в=in ожидании=wait-noun>wait последнего=last автобуса=bus .
      clauses: 2=main
    story.2:
      say: S это=it | V был=be | C Лео=leo , | V2@relative-after-noun терзавшийся=brood+PARTICIPLE | M2 из-за=because-of>about романа=novel , | O3 который=RELATIVE | V3 отвергли=reject:отвергнуть | T3 уже=already | S3@new-subject-last девять=nine издателей=publisher .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: S он=he | V оставил=leave-behind:оставить | O рукопись=manuscript | P на=on скамейке=bench , | V2 не=not подозревая=suspect+CONVERB>know , | L3 что=that-clause | S3 она=it:она | V3 вернётся=return:вернуться | T3 меньше=less>within чем=than через=later:через неделю=week .
      clauses: 3=O2
    story.4:
      say: S водитель=driver автобуса=bus | V нашёл=find:найти | O её=it:она , | V2 прочитал=read:прочитать | T2 за_ночь=overnight | L3 и=and | V3 передал=hand-verb:передать | R3 дочери-редактору=daughter+editor .
      clauses: 2=main 3=main
    story.5:
      say: S рукопись=manuscript>it | V вернулась=return:вернуться | M с=with договором=contract и=and запиской=note от=from:от водителя=driver , | S2 который=RELATIVE | V2 требовал=demand | O2 продолжения=sequel .
      clauses: 2=in-M
  questions:
    - Где Лео оставил свою рукопись? | На скамейке. | В автобусе. | В библиотеке.
    - Кто оказался редактором? | Дочь водителя. | Жена водителя. | Подруга Мии.

layers:
  title: Слой за слоем
  patterns:
    nested-clauses:
      name: Одна мысль внутри другой
      shape: S V , что S , который … , V O
      notes: nested-clauses relative-after-noun relative-word-form
    the-aside:
      name: Попутное замечание
      shape:
        - S , надо сказать , V
        - S — и я не преувеличиваю — C
      notes: aside-after-phrase extra-information
      forms: надо сказать, кстати, как вы помните
  sentences:
    nested-clauses.1:
      say: S [ я=i ] | V подозреваю=suspect , | L2 что=that-clause | S2 человек=person>man , | S3 который=RELATIVE@nested-clauses | V3 продал=sell:продать | R3 нам=we | O3 эти=this старинные=antique часы=clock , | V2 выдумал=fabricate:выдумать | O2 всю=whole историю=story их=their>its происхождения=origin .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 ((V3 R3) O3 / R3 O3 V3 / V3 O3 R3) , (V2 O2)
      not: который > которого / которые / которому @relative-word-form
    nested-clauses.2:
      say: S куратор=curator | V признала=admit:признать , | L2 что=that-clause | S2 ваза=vase , | O3 которую=RELATIVE@nested-clauses | V3 купил=buy:купить | S3 музей=museum , | V2 оказалась=turn-out:оказаться>be | C2 копией=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , O3 S3 V3 , V2 C2
      not: которую > которая / который / которой @relative-word-form
    nested-clauses.3:
      say: S [ ты=you ] | V [ не=SOFTENER ] знаешь=know , | V2@emphasis-first остаются=remain>be+still | X2 ли=whether | P2 в=in больнице=hospital | S2@long-phrase-last водители=driver , | S3 чьи=whose-link@nested-clauses грузовики=truck | T3 вчера=yesterday | V3 столкнулись=collide:столкнуться ?
      clauses: 2=O 3=in-S2
      also: S V , V2 X2 (P2 S2 , S3 (T3 V3) / S2 , S3 (T3 V3) , P2)
    nested-clauses.4:
      say: S [ я=i ] | C рад=glad , | L2 что=that-clause | S2 глава=chapter , | O3 которую=RELATIVE@nested-clauses | S3 [ мой=my ] редактор=editor | V3 считала=consider-regard | C3 лишней=superfluous , | V2 стала=become:стать | E2 у=at:у читателей=reader | C2 любимой=favorite .
      clauses: 2=O 3=in-S2
      also: S C , L2 S2 , O3 (S3 V3-C3) , (V2 (E2 C2) / E2 V2 C2)
    nested-clauses.5:
      say: S врачи=doctor | V предупреждают=warn , | L2 что=that-clause | S2 люди=people , | S3 которые=RELATIVE@nested-clauses | M3 слишком=too мало=little-amount | V3 спят=sleep , | C2 более=more:более подвержены=prone | O2 инфекциям=infection .
      clauses: 2=O 3=in-S2
      also: S V , L2 (S2 , S3 (M3 V3) , C2 O2 / (C2 O2) S2 , S3 (M3 V3))
      not: которые > которых / который / которым @relative-word-form
    the-aside.1:
      say: S решение=decision , | X@aside-after-phrase надо=must:надо@fixed-expression(надо_сказать) сказать=say , | V было=be принято=accept:принять+PASSIVE>make | M слишком=too быстро=quickly | Mb и=and без=without всяких=any:всякий консультаций=consultation .
      also:
        - X , S V M Mb
        - S V , X , M Mb
        - решение, надо сказать, принято было слишком быстро и без всяких консультаций.
        - решение, надо сказать, было принято без всяких консультаций и слишком быстро.
      not: надо сказать > надо сказано / надо говоря / надо скажет @fixed-expression(надо_сказать)
    the-aside.2:
      say: S мой=my старший_брат=older-brother , | S2 который=RELATIVE , | X2 кстати=incidentally@extra-information , | V2 не_выносит=abhor | O2 длинных=long речей=speech , | V говорил=speak | T почти=almost два=two часа=hour .
      clauses: 2=in-S
      also:
        - S , S2 , X2 , (V2 O2) , (V T)
        - S , S2 O2 , X2 , V2 , V T
    the-aside.3:
      say: S горная=mountain:горный дорога=road , | L2 как=as@extra-information | S2 вы=you:вы+POLITE , | X2 наверное=probably , | V2 помните=remember , | V славится=famous:славиться>be+notoriously | M [ своим=its:свой ] коварством=treacherous:коварство | T в=in зимнее=winter:зимний время=time .
      also:
        - L2 S2 , X2 , V2 , (S V M T / (S T) V M)
        - (S T) , L2 S2 , X2 , V2 , V M
        - S , L2 S2 , X2 , V2 , T V M
        - S V M T , L2 S2 , X2 , V2
      not: как > чем / какая / так @fixed-expression(как_вы_помните)
    the-aside.4:
      say: S её=her сходство=resemblance с=with>to матерью=mother:мать — | L2 [ и=and ] | S2 я=i | V2 не=not преувеличиваю=exaggerate@extra-information — | C просто=simply>really поразительно=uncanny .
      also:
        - S C , L2 S2 V2
        - "я не преувеличиваю: её сходство с матерью просто поразительно."
    the-aside.5:
      say: S наш=our метод=method , | L2 если=if@extra-information | O2 его=it:он | V2 можно=can:можно | V2b назвать=call-name:назвать | C2 методом=method , | T поначалу=at-first:поначалу | V был=be | C довольно=rather бессистемным=haphazard .
      also:
        - S , L2 (O2 V2 V2b / V2 (O2 V2b)) C2 , (T V C / V (T C))
        - T S , L2 (O2 V2 V2b / V2 (O2 V2b)) C2 , V C
        - (S T) V C , L2 O2 V2 V2b C2
      not: методом > метода / методу / методе @complement-case(INSTRUMENTAL)
    story.1:
      say: S Лео=leo | V боялся=fear-verb , | L2 что=that-clause | S2 друзья=friend , | M3 с=from:с которых=RELATIVE | S3 он=he | V3 списал=write:списать>inspire | O3 своих=his:свой персонажей=character-story , | V2 обидятся=resent:обидеться | O2 на=on свои=their:свой портреты=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S роман=novel , | X@aside-after-phrase надо=must:надо признать=admit:признать , | M подробно=in-detail | V описывал=describe | O все=all их=their причуды=idiosyncrasy .
    story.3:
      say: X@comment-first к=to его=his ужасу=consternation:ужас , | S госпожа_Новак=ms-novak , | Sb@aside-after-phrase прототип=model-original его=his надменной=haughty королевы=queen , | V попросила=ask-request:попросить | O о=about встрече=meeting:встреча>see .
    story.4:
      say: S я=i | V считаю=think:считать , | L2 что=that-clause | S2 королева=queen , | O3 которую=RELATIVE | S3 все=everyone | V3 называют=call-name | C3 несносной=difficult:несносный , — | C2 ваш=your:ваш единственный=sole разумный=sensible персонаж=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T затем=then:затем | M без=without единого=one:единый слова=word упрёка=reproach | S она=she | V вручила=hand-verb:вручить | R ему=he | O список=list из=from>of сорока=forty орфографических=spelling:орфографический ошибок=mistake .
  questions:
    - Какой госпожа Новак сочла королеву? | Разумной. | Жестокой. | Скучной.
    - Что она вручила Лео? | Список ошибок. | Письмо от своего юриста. | Книгу для автографа.

near-misses:
  title: На волосок
  patterns:
    deciding-factor:
      name: Что решило всё дело
      shape: если бы не … , S бы V+л
      notes: were-it-not-with(если_бы_не) form-needed(NOMINATIVE) unreal-result-with(бы)
    on-the-verge:
      name: Вот-вот случится
      shape:
        - S на грани …
        - S уже собирался V , когда S V
        - S вот-вот V
      notes: on-the-verge-with(на_грани) on-the-verge-with(вот-вот) nearly-with(чуть_не)
  sentences:
    deciding-factor.1:
      say: L2 если=if бы=CONDITIONAL не=not@were-it-not-with(если_бы_не) | S2 ежегодная=annual субсидия=subsidy , | S театр=theater | T давно=long-ago | X бы=CONDITIONAL | V закрылся=close:закрыться .
      also:
        - L2 S2 , S ((T X) V / T V X / V X T)
        - S ((T X) V / T V X / V X T) , L2 S2
      not: ежегодная субсидия > ежегодной субсидии / ежегодную субсидию / ежегодной субсидией @preposition-takes-case(если_бы_не,NOMINATIVE)
    deciding-factor.2:
      say: L2 если=if бы=CONDITIONAL не=not@were-it-not-with(если_бы_не) | S2 ваш=your:ваш мудрый=wise совет=counsel , | S я=i | X бы=CONDITIONAL | V подписала=sign:подписать | O тот=that договор=contract .
      also:
        - L2 S2 , S (V X O / X O V)
        - S ((V X) O / X O V) , L2 S2
      not: подписала > подпишу / подписываю / подписать @past-form-for-unreal
    deciding-factor.3:
      say: L2 если=if бы=CONDITIONAL не=not@were-it-not-with(если_бы_не) | S2 ежедневное=daily нудное=tedious>drudgery мытьё=wash:мытьё посуды=dishes , | S моя=my работа=job | V была=be | X бы=CONDITIONAL | C идеальной=perfect .
      also:
        - L2 S2 , S X V C
        - S (V X) C , L2 S2
        - если бы не нудное ежедневное мытьё посуды, моя работа была бы идеальной.
        - моя работа была бы идеальной, если бы не нудное ежедневное мытьё посуды.
    deciding-factor.4:
      say: L2 если=if>without бы=CONDITIONAL не=not>without@were-it-not-with(если_бы_не) | S2 замечательная=remarkable ловкость=agility нашего=our вратаря=goalkeeper , | S мы=we | X бы=CONDITIONAL | V проиграли=lose-game:проиграть | O финал=final-match .
      also:
        - L2 S2 , (S V X O / S X O V / O S X V)
        - S ((V X) O / X O V) , L2 S2
      not: не > нет / ни / без @were-it-not-with(если_бы_не)
    deciding-factor.5:
      say: L2 если=if бы=CONDITIONAL не=not@were-it-not-with(если_бы_не) | S2 его=his робость=timidity , | S все=everyone | X бы=CONDITIONAL | V знали=know | O о=about его=his способностях=aptitude к=to>for музыке=music .
      also:
        - L2 S2 , (S V X O / O V X S / O S (X V))
        - (S (X V) O / O V X S) , L2 S2
    on-the-verge.1:
      say: S компания=company | V была=be | C на=on грани=verge@on-the-verge-with(на_грани) краха=collapse-noun , | L2 когда=when-link | S2 меценатка=philanthropist:меценатка | V2 выплатила=pay:выплатить | O2 её=its:её долги=debt .
      also:
        - S V C , L2 O2 V2 S2
        - L2 S2 V2 O2 , S V C
        - L2 S V C , (S2 (V2 O2) / O2 (S2 V2))
      not: краха > крах / крахе / крахом @preposition-takes-case(на_грани,GENITIVE)
    on-the-verge.2:
      say: T когда-то=once-formerly>formerly | S эти=this реки=river | V кишели=teem | O рыбой=fish , | S2 которая=RELATIVE | T2 теперь=now:теперь | V2 [ находится=be:находиться ] | C2 на=on грани=verge@on-the-verge-with(на_грани) вымирания=extinction .
      clauses: 2=in-O
      also: (T S) V O , S2 (T2 V2) C2
      not: вымирания > вымирание / вымирать / вымирании @preposition-takes-case(на_грани,GENITIVE)
    on-the-verge.3:
      say: S я=i | T уже=already | V собиралась=about-to:собираться>verge@on-the-verge-with(уже_собиралась) | Vb отчитать=rebuke:отчитать | O помощника=assistant , | L2 когда=when-link | V2 заметила=notice:заметить | O2 собственную=own ошибку=mistake .
      also:
        - L2 S T V Vb O , V2 O2
        - S V2 O2 , L2 T V Vb O
        - S T V O Vb , L2 V2 O2
    on-the-verge.4:
      say: T после=after многих=many:многие лет=year догадок=conjecture | S учёные=scientist | Tb вот-вот=about-to>verge@on-the-verge-with(вот-вот) | V раскроют=unravel:раскрыть+FUTURE | O эту=this тайну=mystery .
      also:
        - S T Tb V O
        - S Tb V O T
        - T (S O) Tb V
      not: раскроют > раскрыли / раскрыть / раскрывали @verb-form-after(вот-вот,FUTURE)
    on-the-verge.5:
      say: S она=she | M так=so-degree | V обрадовалась=elated:обрадоваться | O новости=news , | L2 что=that-clause | V2 чуть=almost:чуть>verge@nearly-with(чуть_не) не=PART расплакалась=cry:расплакаться>tear .
      also: (O S M V / S V O M / S O M V) , L2 V2
    story.1:
      say: S Том=tom | T уже=already почти=almost>verge | V заснул=fall-asleep:заснуть , | L2 когда=when-link | S2 его=his собака=dog | V2 принялась=begin:приняться | M2 истерически=hysterically | V2b лаять=bark .
    story.2:
      say: V2 не=not>unable сумев=manage+CONVERB>unable | V2b успокоить=calm-verb:успокоить | O2 животное=animal , | S он=he | M неохотно=reluctantly | V последовал=follow:последовать | O за=behind ним=it:оно | P в=to:в ресторан=restaurant .
    story.3:
      say: P на=on>in кухне=kitchen | S опалённое=singe+PARTICIPLE полотенце=towel на=on горячей=hot плите=stove | T вот-вот=about-to | V должно=must было=PAST | Vb загореться=catch-fire:загореться .
    story.4:
      say: L2 если=if бы=CONDITIONAL не=not | S2 его=his героическая=heroic собака=dog , | S Том=tom | V потерял=lose:потерять | X бы=CONDITIONAL | O всё=everything .
    story.5:
      say: S героиня=heroine>hero-brave , | L@linker-after-subject однако=however , | V проигнорировала=ignore:проигнорировать | O плиту=stove | L2 и=and | M2 с_тоской=wistfully | V2 глядела=gaze | O2 на=at:на холодильник=refrigerator .
      clauses: 2=main
  questions:
    - Что чуть не загорелось? | Полотенце. | Штора. | Меню.
    - Что на самом деле интересовало собаку? | Холодильник. | Дым. | Кошка на улице.

economy:
  title: Экономия слов
  patterns:
    leaving-out-repeats:
      name: Как обойтись без повторов
      shape: S V O , а S — O
      notes: repeat-left-out parallel-halves whereas-with(а)
    former-and-latter:
      name: Отсылки по порядку
      shape:
        - "… и … : первый C , а второй C"
        - … и … V … и … соответственно
      notes: former-latter-with(первый,второй) respectively-with(соответственно)
      forms:
        - первый, первая, первое
        - второй, вторая, второе
        - последний, последняя, последнее
  sentences:
    leaving-out-repeats.1:
      say: S одни=some:одни+people | V находят=find | O счастье=happiness | P в=in спонтанности=spontaneity , | L2 [ а=and:а ] | S2 другие=other@repeat-left-out — | P2 в=in тщательно=carefully:тщательно спланированном=plan-verb:спланировать распорядке=routine .
      clauses: 2=main
      also:
        - (S O V / O S V) P , L2 S2 — P2
        - S V O P2 , L2 S2 — P
      not: другие > других / другим / другими @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: E у=at:у>have моей=my младшей_сестры=younger-sister | S талант=talent>knack | O к=to>for наукам=science , | L2 а=and:а | E2 у=at:у меня=i@repeat-left-out — | O2 к=to>for кулинарии=cooking:кулинария .
      clauses: 2=main
      also: E2 S O2 , L2 E — O
      not: у меня > я / мне / меня @parallel-halves
    leaving-out-repeats.3:
      say: S первый=first критик=critic | V назвал=call-name:назвать | O роман=novel | C@complement-after-object лиричным=lyrical , | S2 второй=second@repeat-left-out — | C2 сентиментальным=sentimental , | L3 [ а=and:а ] | S3 третий=third — | C3 нудным=tedious .
      clauses: 2=main 3=main
      also: (S O) V C , S2 — C2 , L3 S3 — C3
      not: нудным > нудного / нудному / нудно @complement-case(INSTRUMENTAL)
    leaving-out-repeats.4:
      say: R на=to:на презентацию=presentation | S мы=we | V отвели=allot:отвести | O два=two часа=hour , | L2 а=and:а | R2 на=to:на вопросы=question@repeat-left-out — | O2 только=only десять=ten минут=minute .
      clauses: 2=main
      also:
        - S V (R O) , L2 (R2 — O2 / O2 — R2)
        - O S V R , L2 O2 — R2
    leaving-out-repeats.5:
      say: S она=she | V могла=can [ бы=CONDITIONAL ] | Vb притвориться=feign:притвориться | C больной=sick>illness , | L2 чтобы=so-that | V2 избежать=avoid:избежать | O2 совещания=meeting , | L3 но=but | V3 не=not стала=start:стать>choose@repeat-left-out .
      clauses: 3=main
      also:
        - L2 V2 O2 , S V Vb C , L3 V3
        - S V , L2 V2 O2 , Vb C , L3 V3
    former-and-latter.1:
      say: "E у=at:у меня=i | V [ есть=exist:есть>have ] | S кошка=cat и=and собака=dog : | S2 первая=former-first@former-latter-with(первая,вторая) | C2 ленивая=lazy , | L3 [ а=and:а ] | S3 вторая=second>latter | C3 энергичная=energetic ."
      clauses: 2=main 3=main
      also: "у меня есть собака и кошка: первая энергичная, а вторая ленивая."
      not: первая > первый / первое @noun-gender(кошка,FEMININE) / бывшая @word-for-this-sense(первая,бывшая)
    former-and-latter.2:
      say: P в=in главном=main здании=building и=and пристройке=annex | S@no-verb-be двадцать=twenty и=and двенадцать=twelve комнат=room | X@particle-last(соответственно) соответственно=respectively@respectively-with(соответственно) .
      also:
        - P X S
        - в пристройке и главном здании двенадцать и двадцать комнат соответственно.
      not: соответственно > соответственный / соответствие / уважительно @respectively-with(соответственно)
    former-and-latter.3:
      say: L2 если=if | V2 приходится=must:приходиться | V2b выбирать=choose | O2 между=between лестью=flattery и=and откровенной=candid критикой=criticism , | S я=i | V предпочитаю=prefer | O второе=second>latter@former-latter-with(первое,второе) .
      also: L2 V2b V2 O2 , S V O
    former-and-latter.4:
      say: S их=their сын=son и=and дочь=daughter | V изучают=study | O зоологию=zoology и=and антропологию=anthropology | X@particle-last(соответственно) соответственно=respectively@respectively-with(соответственно) .
      also:
        - S (V X) O
        - их дочь и сын изучают антропологию и зоологию соответственно.
    former-and-latter.5:
      say: S мы=we | V рассматривали=consider:рассматривать | O и=both:и дерево=wood , и=and сталь=steel , | L2 но=but | S2 только=only последняя=latter@stand-in-word(последняя) | V2 оказалась=turn-out:оказаться>be | C2 достаточно=sufficiently прочной=durable .
      clauses: 2=main
      also:
        - S V O , L2 C2 V2 S2
        - мы рассматривали дерево и сталь, но только последняя оказалась достаточно прочной.
        - мы рассматривали дерево и сталь, но достаточно прочной оказалась только последняя.
      not: последняя > последний / последнее @noun-gender(сталь,FEMININE) / поздняя @word-for-this-sense(последняя,поздняя)
    story.1:
      say: "S Том=tom и=and Омар=omar | V приняли_участие=take-part:принять_участие | P в=in конкурсе=contest супов=soup : | S2 первый=former-first — | M2@manner-after-subject уверенно=confidently , | S3 второй=second>latter — | M3@manner-after-subject по_ошибке=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Том=tom | V принёс=bring:принести | O внушительную=formidable коллекцию=collection редких=rare специй=spice , | L2 а=and:а | S2 Омар=omar — | O2 одну-единственную=sole:один-единственный луковицу=onion:луковица .
      clauses: 2=main
    story.3:
      say: X@comment-first ко=to всеобщему=everyone:всеобщий изумлению=amazement , | S повар=cook-noun и=and учитель=teacher | V заняли=finish-rank:занять | O второе=second и=and первое=first места=place | Xb@particle-last(соответственно) соответственно=respectively .
    story.4:
      say: S Омар=omar | M с_ужасом=aghast:с_ужасом | V обнаружил=discover:обнаружить , | L2 что=that-clause | V2 отнёс=carry:отнести | R2 судьям=judge-contest | O2 запасную=spare кастрюлю=pot Тома=tom .
      clauses: 2=O
    story.5:
      say: S Том=tom | M великодушно=magnanimous | V принял=accept:принять | O поражение=lose-game:поражение от=from:от самого=self:сам себя=self , | L2 так_что=so:так_что | S2 он=he | V2 оставил=keep:оставить | R2 себе=self | O2 медаль=medal , | L3 а=and:а | S3 Омар=omar — | O3 цветы=flower .
      clauses: 2=main 3=main
  questions:
    - Почему победил Омар? | Он по ошибке подал суп Тома. | Он использовал редкие специи. | Судьи обожали лук.
    - Что Омар оставил себе? | Цветы. | Медаль. | Кастрюлю.

the-last-word:
  title: Последнее слово
  patterns:
    conceding-then-returning:
      name: Уступить и вернуться к своему
      shape:
        - да , S V , но S V
        - может , S и C , но S V
      notes: concede-return-with(да,но) concede-return-with(конечно,однако)
    all-the-more:
      name: Причина, которая усиливает
      shape:
        - S тем более C , что S V
        - S тем C+ее , что S V
      notes: all-the-more-with(тем_более) fixed-pair(тем_более,что)
  sentences:
    conceding-then-returning.1:
      say: X надо_признать=admittedly@concede-return-with(надо_признать,но) , | S метод=method | V устарел=outmoded:устареть , | L2 но=but | S2 [ он=it:он ] | T2 по-прежнему=still:по-прежнему | V2 работает=work-function | M2 лучше=well+COMPARATIVE любого=any другого=other .
      clauses: 2=main
      also: (X , S / S , X ,) V , L2 ((S2 T2) V2 / V2 S2 T2 / S2 V2 T2) M2
    conceding-then-returning.2:
      say: X@comment-first действительно=really>true@concede-return-with(действительно,однако) , | O многие=many:многие задачи=task | V можно=can:можно | Vb автоматизировать=automate , | L2 однако=however>but | S2 человеческое=human суждение=judgment:суждение | V2 остаётся=remain | C2 важнее_всего=paramount:важнее_всего .
      clauses: 2=main
      also: (X , (O V Vb) / O X (V Vb)) , L2 (S2 V2 C2 / C2 V2 S2)
      not: однако > несмотря / кроме / вопреки @concede-return-with(действительно,однако)
    conceding-then-returning.3:
      say: X может=may:может@concede-return-with(может,но) , | S он=he | C [ и=EMPHASIS ] затворник=recluse , | L2 но=but | S2 [ он=he ] | T2 никогда=never | V2 не=not отказывался=refuse | V2b помочь=help:помочь | R2 соседу=neighbor .
      clauses: 2=main
      also: (X , S / S , X ,) C , L2 (S2 T2 V2 (V2b R2) / (V2b R2) S2 T2 V2)
      not: может > можно / могут / мочь @word-never-changes(может)
    conceding-then-returning.4:
      say: S [ я=i ] | V признаю=concede@concede-return-with(признаю,но) , | L2 [ что=that-clause ] | S2 ты=you | V2 устал=tired:устать , | L3 но=but | S3 это=this:это>that | V3 не=not оправдывает=excuse-verb | O3 твоих=your пренебрежительных=disparaging замечаний=remark .
      clauses: 2=O 3=main
      also: S V , L2 S2 V2 , L3 (O3 S3) V3
      not: но > несмотря / кроме / вопреки @concede-return-with(признаю,но)
    conceding-then-returning.5:
      say: "X конечно=of-course@concede-return-with(конечно,но) , | E у=at:у нас=we | V были=be>have | S сомнения=qualm , | L2 но=but | S2 факт=fact | V2 остаётся=remain | C2 фактом=fact@fixed-expression(факт_остаётся_фактом) : | S3 план=plan | V3 удался=succeed:удаться ."
      clauses: 2=main 3=main
      also: "(X , (E V S / S E V / V E S / E S V) / E , X , V S / S E , X , V / S , X , E V) , L2 S2 V2 C2 : S3 V3"
    all-the-more.1:
      say: S её=her успех=success | C тем_более=all-the-more@all-the-more-with(тем_более) примечателен=remarkable:примечательный , | L2 что=that-clause>because | E2 ей=she+DATIVE | O2 некому=nobody:некого | V2 было=be>have | V2b подражать=emulate .
      also:
        - S C , L2 (E2 V2 O2 V2b / V2b E2 (V2 O2))
        - C S , L2 E2 O2 V2 V2b
      not: что > чем / как / чтобы @fixed-pair(тем_более,что)
    all-the-more.2:
      say: S тишина=silence | V была=be | C тем_более=all-the-more@all-the-more-with(тем_более) пугающей=unnerving , | L2 что=that-clause>because | S2 дом=house | V2 был=be | C2 полон=full детей=child .
      also: C V S , L2 S2 V2 C2
      not: что > чем / как / чтобы @fixed-pair(тем_более,что)
    all-the-more.3:
      say: S я=i | M тем_более=all-the-more@all-the-more-with(тем_более) | V ценю=value-verb | O ваш=your:ваш визит=visit-noun , | L2 что=that-clause>because | S2 вы=you:вы+POLITE | C2 так=so-degree заняты=busy .
      also: (S (V O M / V M O / O M V) / M (S V) O / O S (V M)) , L2 S2 C2
    all-the-more.4:
      say: S ошибка=mistake | C тем=all-the-more:тем@all-the-more-with(тем) забавнее=ironic:забавный+COMPARATIVE , | L2 что=that-clause>because | S2 [ она=it:она ] | V2 встречается=appear:встречаться | P2 в=in книге=book о=about точности=accuracy .
      also: (S C) , L2 (S2 V2) P2
      not: забавнее > забавная / забавно / забавна @form-needed(COMPARATIVE)
    all-the-more.5:
      say: S эта=this библиотека=library | E нам=we | M тем_более=all-the-more@all-the-more-with(тем_более) | V нужна=need , | L2 что=that-clause>because | S2 другой=other | P2 поблизости=vicinity:поблизости | V2 нет=not:нет+exist>none+exist .
      also: (S (E M V) / E (M V) S / E V S M) , L2 (S2 P2 V2)
    story.1:
      say: T через=later:через десять=ten лет=year после=after приезда=arrive:приезд в=to:в город=town | S Мия=mia | V пригласила=invite:пригласить | O всех=all своих=her:свой друзей=friend | P на=to:на ужин=dinner .
    story.2:
      say: X признаюсь=confess>admittedly , | S я=i | T часто=often | V заставляла=CAUSATIVE | O вас=you-plural | Vb ждать=wait , | L2 но=but | T2 сегодня=today>tonight | S2 я=i | V2 пришла=arrive:прийти | C2 первой=first .
      clauses: 2=main
    story.3:
      say: S ваша=your:ваш дружба=friendship | E мне=i | C тем=all-the-more:тем дороже=dear+COMPARATIVE>precious , | L2 что=that-clause>because | S2 я=i | V2 приехала=come:приехать | P2 сюда=here:сюда | C2 чужой=stranger:чужой .
    story.4:
      say: M по=by:по негласному=tacit уговору=agreement:уговор | S никто=nobody | V не=not упомянул=mention:упомянуть , | L2 что=that-clause | S2 Лео=leo | V2 перевёл=set-clock:перевести | O2 её=her часы=watch-noun | M2 на=by:на час=hour вперёд=ahead:вперёд .
      clauses: 2=O
    story.5:
      say: X может=may:может , | S вы=you:вы | T и=EMPHASIS не=not всегда=always | C пунктуальны=punctual , | Xb дорогая=dear Мия=mia , | L2 но=but | O2 вас=you:вы | T2 всегда=always | V2 стоило=worth:стоить | V2b ждать=wait>wait-noun .
      clauses: 2=main
  questions:
    - Что праздновала Мия? | Десять лет жизни в городе. | День рождения. | Открытие новой студии.
    - Почему она пришла первой? | Лео перевёл её часы. | Она взяла такси. | Остальные заблудились.
