understatement:
  title: Недомовленість
  patterns:
    double-negative:
      name: Ствердження через заперечення
      shape:
        - S не без …
        - S не може не V
        - не можу сказати , що не V
      notes: double-negative understatement-with(не_без)
      forms:
        - не рідкість
        - не позбавлений переваг
        - не можемо не усвідомлювати
    dry-irony:
      name: Стримана іронія
      shape:
        - S навряд_чи V
        - O важко назвати C
        - S , м’яко_кажучи , не C
      notes: understatement-with(навряд_чи) understatement-with(важко_назвати) understatement-with(м’яко_кажучи)
  sentences:
    double-negative.1:
      say: S коливання=fluctuate:коливання+VERBAL_NOUN цін=price | T о=at цій=this порі=time:пора року=year — | C не=not рідкість=unusual:рідкість@understatement-with(не_рідкість) .
      also: T S — C / T C S / S — C T
      not: не рідкість > ні рідкість / без рідкість / немає рідкість @negation-with(не)
    double-negative.2:
      say: S ваша=your:ваш пропозиція=proposal | C не=not позбавлена=deprive+PARTICIPLE>without@double-negative переваг=merit+GENITIVE , | L2 але=but | S2 [ вона=it ] | V2 потребує=need | O2 реалістичнішого=realistic+COMPARATIVE бюджету=budget .
      clauses: 2=main
      also: пропозиція ваша не позбавлена переваг, але вона потребує реалістичнішого бюджету.
      not: не позбавлена переваг > ні позбавлена переваг @negation-with(не) / не позбавлений переваг @adjective-agrees / не позбавлена перевагами @verb-takes-case(позбавлений,GENITIVE)
    double-negative.3:
      say: S примирення=reconciliation між=between двома=two сім’ями=family | V не=not є=be | C неможливим=impossible@double-negative | T навіть=even тепер=now:тепер .
      also:
        - (T S) V C
        - S V T C
    double-negative.4:
      say: V не=not можу=can+i | Vb сказати=say , | L2 що=that-clause | S2 [ я=i ] | V2 не=not@double-negative відчуваю=feel | O2 ностальгії=nostalgia за=for:за студентськими=student:студентський роками=year .
      clauses: 2=O
      also: S2 V Vb , L2 V2 O2 / V S2 Vb , L2 V2 O2
    double-negative.5:
      say: S [ ми=we ] | V не=not можемо=can | Vb не=not@double-negative усвідомлювати=realize:усвідомлювати>unaware | O ризиків=risk такої=such важкої=arduous подорожі=journey .
      also: O S V Vb / V S Vb O
      not: не усвідомлювати > ні усвідомлювати / без усвідомлювати @double-negative / не усвідомлюючи @verb-form-after(можемо,INFINITIVE)
    dry-irony.1:
      say: S три=three загублені=lose+PARTICIPLE за=within:за>in тиждень=week парасольки=umbrella | X навряд_чи=hardly-ironic@understatement-with(навряд_чи) | V свідчать=prove:свідчити>proof | O про=about безвідмовну=infallible пам’ять=memory .
      also:
        - X S V O
        - три парасольки, загублені за тиждень, навряд чи свідчать про безвідмовну пам’ять.
        - три загублені парасольки за тиждень навряд чи свідчать про безвідмовну пам’ять.
        - загублені за тиждень три парасольки навряд чи свідчать про безвідмовну пам’ять.
      not: свідчать про > свідчать / свідчать за @verb-takes-preposition(свідчити,про) / свідчити про @verb-agrees
    dry-irony.2:
      say: S наш=our готель=hotel між=between аеропортом=airport і=and автострадою=highway | V був=be+PAST | C яким_завгодно=any:який_завгодно>anything-but@understatement-with(тільки_не) , тільки=only:тільки не=not спокійним=tranquil .
      also: наш готель між автострадою і аеропортом був яким завгодно, тільки не спокійним.
      not: не спокійним > ні спокійним @negation-with(не) / не спокійно / не спокійного @complement-case(INSTRUMENTAL)
    dry-irony.3:
      say: X судячи_з=judging-by твого=your повідомлення=message , | S стислість=brevity — | Xb [ аж_ніяк=exactly:аж_ніяк ] не=not@understatement-with(не_найбільша) | C найбільша=great-degree+SUPERLATIVE твоя=your чеснота=strong-point .
      also:
        - S , X , — Xb C / S — Xb C , X
        - судячи з твого повідомлення, стислість — аж ніяк не твоя найбільша чеснота.
        - стислість, судячи з твого повідомлення, — аж ніяк не твоя найбільша чеснота.
        - стислість — аж ніяк не твоя найбільша чеснота, судячи з твого повідомлення.
    dry-irony.4:
      say: O дві=two морквини=carrot й=and холодну=cold картоплину=potato:картоплина | X важко=difficult:важко>hardly-ironic@understatement-with(важко_назвати) | V назвати=call-name>be | C розкішною=opulent вечерею=dinner+INSTRUMENTAL .
      also:
        - X V (O C) / C O (X V) / O V C X
        - холодну картоплину й дві морквини важко назвати розкішною вечерею.
        - O C (X V)
      not: вечерею > вечеря / вечерю / вечері @complement-case(INSTRUMENTAL)
    dry-irony.5:
      say: S її=her пояснення=explanation , | C@aside-after-phrase повне=full технічного=technical жаргону=jargon , | X@aside-after-phrase м’яко_кажучи=anything-but:м’яко_кажучи@understatement-with(м’яко_кажучи) , | V не=not [ надто=too ] допомогло=help+PAST>helpful | R початківцеві=beginner+DATIVE .
      also: (S , C , X , / X , S , C , / C , S , X ,) (V R) / S , C , R , X , V / R S , C , X , V / S , C , V R , X
    story.1:
      say: T після=after кількох=several годин=hour копіткої=painstaking праці=work-noun:праця | S Омар=omar | V подав=serve:подати+PAST | R Сарі=sara | O геть=completely:геть чорний=black іменинний=birthday:іменинний торт=cake .
    story.2:
      say: C шедевром=masterpiece | O його=it | X навряд_чи=hardly-ironic | V назвеш=call-name+FUTURE>be , | L2 але=but | S2 середина=middle | C2 не=not зовсім=entirely:зовсім позбавлена=deprive+PARTICIPLE>without смаку=flavor .
      clauses: 2=main
    story.3:
      say: S обурений=indignant Омар=omar | V спробував=try+PAST | Vb відрізати=cut:відрізати | O шматочок=slice , | L2 і=and | S2 ніж=knife | V2 зламався=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T тоді=then:тоді | V@verb-before-new-subject прийшов=come+PAST>arrive | S Том=tom | M із=with бездоганним=impeccable тортом=cake , | O2 який=RELATIVE | S2 Сара=sara | V2 замовила=order+PAST | T2 ще=yet за=before:за тиждень=week до=before:до>beforehand того=that .
      clauses: 2=in-M
    story.5:
      say: T після=after десяти=ten років=year шлюбу=marriage , | X@aside-after-phrase любий=dear , | S це=this лихо=calamity | V не=not було=be+PAST | C аж=EMPHASIS таким=such>wholly несподіваним=unexpected .
  questions:
    - Що сталося, коли Омар спробував відрізати шматочок? | Зламався ніж. | Упала тарілка. | Він порізав палець.
    - Чому Том приніс торт? | Його замовила Сара. | Омар покликав на допомогу. | Торт залишився в ресторані.

speeches:
  title: Промови
  patterns:
    rhetorical-question:
      name: Питання, що не потребує відповіді
      shape:
        - хто з нас не V ?
        - невже S V ?
        - яка користь з … ?
      notes: rhetorical-question question-particle-first(невже)
      forms: невже, хіба
    balanced-opposites:
      name: Рівновага протилежностей
      shape:
        - S V … , а S V …
        - не … , а …
      notes: parallel-halves whereas-with(а)
  sentences:
    rhetorical-question.1:
      say: S хто=who@rhetorical-question з=from>among нас=we | T ніколи=never | V не=not піддавався=succumb+PAST | O спокусі=temptation+DATIVE | V2 відкласти=postpone | O2 складне=difficult завдання=task ?
      clauses: 2=in-O
      also:
        - S (T V) O (V2 O2)
        - S V O V2 O2 ~T
      not: не піддавався > піддавався @negative-concord(ніколи) / не піддавалися / не піддаватися @verb-agrees
    rhetorical-question.2:
      say: O що=what@rhetorical-question | V подумають=think:подумати+FUTURE | Ob про=about нас=we | S нащадки=posterity , | L2 якщо=if | S2 [ ми=we ] | V2 змарнуємо=squander+FUTURE | O2 все=everything , | O3 що=RELATIVE | V3 успадкували=inherit+PAST ?
      clauses: 3=in-O2
      also: O (V Ob S) , L2 S2 V2 O2 , O3 V3 / L2 S2 V2 O2 , O3 V3 , O (V Ob S) / O (V Ob S) , L2 V2 O2 , O3 S2 V3
    rhetorical-question.3:
      say: S яка=which>what@rhetorical-question користь=use-benefit | M@manner-after-subject з=from великого=great-degree таланту=talent , | L2 якщо=if | V2 бракує=lack>without | O2 наполегливості=tenacity+GENITIVE | V2b закінчити=finish | O2b роботу=work-noun ?
      also:
        - S M , L2 (V2 O2) (V2b O2b) / L2 V2 O2 V2b O2b , S M
        - яка з великого таланту користь, якщо бракує наполегливості закінчити роботу?
      not: яка > який / яке / яку @word-agrees-with(яка,користь)
    rhetorical-question.4:
      say: Xb@question-particle-first(хіба) хіба=really:хіба>how@rhetorical-question | V могла=can+PAST | X б=CONDITIONAL | S я=i | Vb потурати=condone | O такій=such бездушній=callous поведінці=behavior+DATIVE | L2 й=and | X2 [ водночас=nevertheless:водночас ] | V2 називати=call-name:називати | O2 себе=self | C2 лікаркою=doctor:лікарка ?
      clauses: 2=main
      also: Xb (V X S / S V X / X S V / S X V) Vb O L2 X2 (V2 O2) C2
    rhetorical-question.5:
      say: X@question-particle-first(невже) невже=really:невже@rhetorical-question | S [ ви=you-plural ] | Xb [ справді=really ] | V вважаєте=believe:вважати , | L2 що=that-clause | S2 чиста=clean вода=water — | C2 лише=only товар=commodity , | M2 як=like-similar будь-який=any інший=other ?
      clauses: 2=O
      also:
        - X Xb S V , L2 S2 — C2 , M2
        - S Xb V , L2 S2 — C2 , M2 ~X
      not: невже ви > якщо ви / якби ви / щоб ви @question-with(невже)
    balanced-opposites.1:
      say: O довіру=trust-noun | V будують=build | T роками=year+INSTRUMENTAL , | L2 а=but:а@parallel-halves | V2 втрачають=lose:втрачати | T2 за=within:за>in секунди=second-time .
      clauses: 2=main
      also: (O V T) , L2 (V2 T2)
      not: а > ніж / щоб / замість @whereas-with(а)
    balanced-opposites.2:
      say: S слава=fame | C гучна=loud й=and скороминуща=ephemeral , | L2 а=whereas:а@parallel-halves | S2 справжня=genuine дружба=friendship | C2 тиха=quiet й=and тривка=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - слава скороминуща й гучна, а справжня дружба тривка й тиха.
        - слава гучна й скороминуща, а справжня дружба тривка й тиха.
        - слава скороминуща й гучна, а справжня дружба тиха й тривка.
    balanced-opposites.3:
      say: S ми=we | V прийшли=come+PAST | Vb не=not оплакувати=lament | O минуле=past-noun , | L2 а=but-rather@fixed-pair(не,а) | V2 готуватися=prepare:готуватися | O2 до=to>for майбутнього=future .
      clauses: 2=main
      also:
        - S V Vb O , L2 O2 V2 / S V V2 O2 , L2 Vb O
        - ми прийшли не минуле оплакувати, а готуватися до майбутнього.
        - ми прийшли не минуле оплакувати, а до майбутнього готуватися.
      not: а готуватися > ніж готуватися @fixed-pair(не,а) / а готуючись / а готування @parallel-halves
    balanced-opposites.4:
      say: P на=on>in самоті=solitude | S [ я=i ] | V навчився=learn:навчитися+PAST | Vb розуміти=understand | O себе=self , | L2 а=and:а@parallel-halves | P2 в=in товаристві=companionship — | O2@focus-last інших=other .
      clauses: 2=main
      also: (P S V / S P V / S V P) (Vb O) , L2 P2 — O2 / S V Vb O P , L2 O2 — P2 / P2 S V Vb O2 , L2 P — O
      not: інших > інші / іншим / іншими @object-case(ACCUSATIVE)
    balanced-opposites.5:
      say: M з=with кожним=every новим=new другом=friend | S [ наші=our ] печалі=sorrow | V меншають=diminish , | L2 а=and:а@parallel-halves | S2 радощі=joy:радощі | V2 множаться=multiply .
      clauses: 2=main
      also:
        - M (S V) , L2 S2 V2 / S (M V) , L2 S2 V2 / S V , L2 S2 V2 M
        - з кожним новим другом наші радощі множаться, а печалі меншають.
    story.1:
      say: S місто=town | V планувало=plan-verb+PAST | Vb знести=demolish | O старий=old занедбаний=derelict міст=bridge , | L2 тож=so:тож | S2 пан_Сілва=mr-silva | V2 підвівся=stand-up+PAST , | L3 щоб=so-that | V3 виступити=speak:виступити .
      clauses: 2=main 3=under-2
    story.2:
      say: S хто=who>which з=from>of вас=you-plural | T у=in дитинстві=child:дитинство | V не=not вчився=learn+PAST | Vb рибалити=fish-verb | P з=from того=that мосту=bridge ?
    story.3:
      say: S він=it | V підтримував=support+PAST | O нас=we | T у=in нашій=our молодості=youth , | L2 а=and:а | S2 ми=we | V2 мусимо=must | V2b підтримати=support:підтримати | O2 його=it | T2 в=in його=its старості=old-age .
      clauses: 2=main
    story.4:
      say: T після=after бурхливих=resounding оплесків=applause | S хтось=someone | V запитав=ask+PAST , | T2 як_довго=how-long | V2 триватиме=take-time+FUTURE | S2 планування=plan-verb:планування ремонту=repair-noun .
      clauses: 2=O
    story.5:
      say: S пан_Сілва=mr-silva | V дістав=take-out+PAST>take | P із=from сумки=bag | O ретельні=meticulous креслення=technical-drawing , | O2 які=RELATIVE | V2 закінчив=finish+PAST | T2 ще=yet двадцять=twenty років=year тому=ago>earlier .
      clauses: 2=in-O
  questions:
    - Про що пан Сілва нагадав слухачам? | Як вони вчилися рибалити. | Як вони ходили до школи. | Про велику повінь.
    - Що було в його сумці? | Креслення для ремонту. | Фотографії дружини. | Камінь із мосту.

contracts:
  title: Договори
  patterns:
    rights-and-duties:
      name: Права й обов’язки
      shape:
        - S має право V
        - S зобов’язаний V
      notes: formal-right-with(має_право) formal-duty-with(зобов’язаний)
      forms:
        - має право користуватися, має право на анонімність
        - зобов’язаний, зобов’язана, зобов’язані
    remote-condition:
      name: На малоймовірний випадок
      shape:
        - у_разі якщо S V , S V
        - у_разі M S V
      notes: remote-condition-with(у_разі) preposition-takes-case(у_разі,GENITIVE)
      forms: якщо виникне спір → у разі виникнення спору
  sentences:
    rights-and-duties.1:
      say: S орендар=tenant | V має=have право=right-entitlement>entitled@formal-right-with(має_право) | Vb користуватися=use | O садом=garden | L2 і=and | V2 зобов’язаний=obliged@formal-duty-with(зобов’язаний) | V2b доглядати=maintain | O2 його=it .
      clauses: 2=main
      also: S V (Vb O) L2 V2 (V2b O2)
      not: зобов’язаний > зобов’язана / зобов’язано / зобов’язані @word-agrees-with(зобов’язаний,орендар)
    rights-and-duties.2:
      say: S усі=all працівники=employee | V зобов’язані=obliged>require@formal-duty-with(зобов’язані) | Vb дотримуватися=adhere | O суворих=stringent правил=rule+GENITIVE безпеки=safety | P в=in лабораторії=laboratory .
      also:
        - (P S) V Vb O / S V (P Vb) O
        - усі працівники зобов’язані дотримуватися суворих правил безпеки лабораторії.
      not: зобов’язані дотримуватися > зобов’язаний дотримуватися @word-agrees-with(зобов’язані,працівники) / зобов’язані дотримуючись / зобов’язані дотримання @verb-form-after(зобов’язані,INFINITIVE)
    rights-and-duties.3:
      say: S договір=contract | V передбачає=stipulate , | L2 що=that-clause | S2 ми=we | V2 повинні=must:повинен@formal-duty-with(повинні) | V2b оплачувати=pay:оплачувати | O2 кожен=every рахунок=invoice | T2 протягом=within тридцяти=thirty днів=day .
      clauses: 2=O
      also: S V , L2 S2 V2 (V2b O2 T2) / S V , L2 O2 S2 V2 V2b T2 / S V , L2 (T2 S2) V2 V2b O2
    rights-and-duties.4:
      say: X@topic-first як=as єдина=sole спадкоємиця=beneficiary:спадкоємиця | S [ ви=you:ви ] | V маєте=have | O право=right-entitlement@formal-right-with(маєте_право) | Vb прийняти=accept | Ob спадщину=inheritance | L2 або=or | V2 відмовитися=refuse:відмовитися | O2 [ від=from неї=it ] .
      clauses: 2=main
      also: (X S) V O (Vb Ob) L2 (V2 O2) / S V O X Vb Ob L2 V2 O2
      not: право > правом / правий / праву @fixed-expression(мати_право)
    rights-and-duties.5:
      say: S кожен=every учасник=participant | V має=have | O право=right-entitlement@formal-right-with(має_право_на) на=on>to анонімність=anonymity , | O2 яке=RELATIVE | S2 дослідники=researcher | V2 зобов’язані=obliged>duty | V2b захищати=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 V2b S2
    remote-condition.1:
      say: L2 [ у_разі=in-case:у_разі@remote-condition-with(у_разі_якщо) ] якщо=if | S2 будь-яка=any зі=from сторін=party-contract | V2 не=not>fail-to виконає=fulfill+FUTURE | O2 [ своїх=its:свій ] договірних=contractual зобов’язань=obligation , | O угоду=agreement | V буде=be+FUTURE | T негайно=immediately | Vb розірвано=end-verb:розірвати+IMPERSONAL .
      also: L2 S2 V2 O2 , O (V (T Vb) / T V Vb) / O (V (T Vb) / T V Vb) , L2 S2 V2 O2
    remote-condition.2:
      say: M у_разі=in-case:у_разі>if@remote-condition-with(у_разі) несвоєчасного=late:несвоєчасний>fail-to+on-time погашення=repay:погашення+VERBAL_NOUN кредиту=loan | R [ вам=you:ви+DATIVE ] | V буде=be+FUTURE нараховано=accrue:нарахувати+IMPERSONAL | O додаткові=additional відсотки=interest-money .
      also: R V O M / O R V M / R M V O / M O R V
      not: несвоєчасного > несвоєчасне / несвоєчасним / несвоєчасному @preposition-takes-case(у_разі,GENITIVE)
    remote-condition.3:
      say: M у=in малоймовірному=unlikely випадку=case@remote-condition-with(у_випадку) [ виникнення=arise:виникнення+VERBAL_NOUN ] спору=dispute+GENITIVE | C посередницею=intermediary:посередниця>mediate | V виступить=act:виступити+FUTURE>mediate | S незалежна=independent експертка=expert:експертка .
      also: M (C V S) / (S V C / C V S) M
      not: спору > спір / спором / спорі @form-needed(GENITIVE)
    remote-condition.4:
      say: M у_разі=in-case:у_разі>if@remote-condition-with(у_разі) [ виникнення=arise:виникнення+VERBAL_NOUN ] [ будь-яких=any ] сумнівів=doubt-noun | Mb щодо=with-regard-to>about справжності=authenticity картини=painting | S [ ми=we ] | V повернемо=refund-verb+FUTURE | O повну=full>whole вартість=cost-noun>price .
      also:
        - S V O M Mb
        - S M Mb V O
      not: сумнівів > сумніви / сумнівами / сумнівах @form-needed(GENITIVE)
    remote-condition.5:
      say: L2 якби=if:якби@unreal-condition-with(якби) | S2 покупці=buyer | V2 відмовилися=withdraw+PAST | O2 від=from угоди=agreement>sale , | S вони=they | M безповоротно=irrevocably | V втратили=forfeit+PAST | X б=CONDITIONAL | O завдаток=deposit .
      also:
        - L2 S2 V2 O2 , S (M V-X O) / L2 S2 V2 O2 , S X (M V O) / S2 (M V X O / X M V O / V X O M) , L2 S V2 O2
        - (L2 S2 V2 O2 , M V X O / S2 M V X O , L2 V2 O2) ~S
    story.1:
      say: L2 перш_ніж=before:перш_ніж | V2 залишити=leave-behind | O2 кішку=cat | P2 в=at>with Мії=mia , | S пан_Сілва=mr-silva | V вручив=hand-verb+PAST | R їй=she | O докладний=detailed договір=contract .
    story.2:
      say: S кішка=cat | V має=have право=right-entitlement>entitled | O на=on>to диван=sofa , | L2 а=and:а | S2 ви=you:ви | V2 зобов’язані=obliged | V2b подавати=serve | O2 сніданок=breakfast | T2 о=at п’ятій=five:п’ятий .
      clauses: 2=main
    story.3:
      say: L2 у_разі=in-case:у_разі якщо=if | S2 ви=you:ви | V2 не=not>fail-to прокинетеся=wake-up:прокинутися+FUTURE , | S кішка=cat | M без=without зволікань=delay:зволікання | V висловить=express+FUTURE | O своє=its:свій невдоволення=grievance .
    story.4:
      say: S Мія=mia | M старанно=diligently | O все=everything | V виконувала=obey:виконувати+PAST | L2 й=and | T2 за=within:за>for весь=whole тиждень=week | T2b жодного=none разу=time-occasion>never | V2 не=not запізнилася=late:запізнитися+PAST .
      clauses: 2=main
    story.5:
      say: L2 коли=when-link | S2 пан_Сілва=mr-silva | V2 повернувся=return+PAST , | S її=her вражені=astonished клієнти=client | V благали=beg+PAST | O його=he | Vb продовжити=prolong | Ob договір=contract .
  questions:
    - Чого договір вимагав від Мії? | Подавати сніданок о п’ятій. | Поливати сад. | Телефонувати щовечора.
    - Чому клієнти хотіли, щоб договір діяв далі? | Мія нарешті стала пунктуальною. | Мія знизила ціни. | Їм подобалося гратися з кішкою.

research:
  title: Дослідження
  patterns:
    to-what-extent:
      name: Якою мірою це так
      shape:
        - S V , якою мірою S V
        - S C настільки , наскільки …
      notes: extent-with(якою_мірою) extent-with(наскільки)
      forms:
        - якою мірою
        - тією мірою, якою
        - настільки, наскільки
    denying-an-inference:
      name: Проти поспішних висновків
      shape:
        - те , що S V , ще не означає , що …
        - із цього не випливає , що …
      notes: deny-inference-with(ще_не_означає) deny-inference-with(не_випливає)
  sentences:
    to-what-extent.1:
      say: S дослідження=study-noun | V з’ясовує=examine:з’ясовувати , | M2 якою=which мірою=extent+INSTRUMENTAL@extent-with(якою_мірою) | S2 брак=lack-noun сну=sleep-noun | V2 впливає=affect | O2 на=on когнітивні=cognitive здібності=ability .
      clauses: 2=O
      also: S V , M2 (S2 V2 O2)
      not: якою мірою > яка міра / якою міра / яким мірою @fixed-expression(якою_мірою)
    to-what-extent.2:
      say: S [ ми=we ] | T ще=yet | V не=not знаємо=know , | M2 наскільки=how-much:наскільки>which+extent@extent-with(наскільки) | S2 шум=noise | V2 заважає=hinder | O2 спілкуванню=communication+DATIVE між=between китами=whale .
      clauses: 2=O
      also: S T V , M2 (S2 V2 O2) / M2 S2 V2 O2 , S T V
    to-what-extent.3:
      say: S гіпотеза=hypothesis | C корисна=useful | M лише=only настільки=so-degree:настільки>extent@extent-with(настільки…наскільки) , | M2 наскільки=how-much:наскільки>that-clause | O2 її=it | V2 можна=may-allowed>can | V2b перевірити=test-verb .
      also: S (C M) , M2 (O2 V2 V2b)
      not: наскільки > ніж / щоб / оскільки @fixed-pair(настільки,наскільки)
    to-what-extent.4:
      say: S я=i | V недооцінювала=underestimate+PAST , | M2 наскільки=how-much:наскільки>degree@extent-with(наскільки) | S2 мої=my [ власні=own ] упередження=preconception | V2 можуть=can | V2b спотворити=skew | O2 результати=result .
      clauses: 2=O
      also:
        - S V , M2 (S2 V2) (V2b O2)
        - я недооцінювала, наскільки власні упередження можуть спотворити результати.
    to-what-extent.5:
      say: M якою=which мірою=extent+INSTRUMENTAL@extent-with(якою_мірою) | S точність=accuracy ваших=your:ваш прогнозів=forecast | V залежить=depend | O від=from>on місцевих=local метеорологічних=meteorological даних=data ?
      also: M (S (V O) / O (S V) / V S O) / S M V O
      not: якою мірою > яка міра / якою міра / яким мірою @fixed-expression(якою_мірою)
    denying-an-inference.1:
      say: S кореляція=correlation між=between двома=two явищами=thing:явище | X [ ще=yet ] | V не=not означає=mean@deny-inference-with(ще_не_означає) , | L2 що=that-clause | S2 одне=one | V2 спричиняє=cause:спричиняти | O2 інше=other .
      clauses: 2=O
      not: що > щоб / який / ніж @that-clause-with(що)
    denying-an-inference.2:
      say: S те=that>because , | L2 що=that-clause | S2 видатний=eminent професор=professor | V2 підтримує=support | O2 теорію=theory , | X [ ще=yet ] | V не=not означає=mean@deny-inference-with(ще_не_означає) , | L3 що=that-clause | S3 вона=it | C3 правильна=correct .
      clauses: 2=in-S 3=O
      also: S , L2 (S2 V2 O2) , X V , L3 S3 C3
      not: те > той / тим / того @fixed-pair(те,що)
    denying-an-inference.3:
      say: S зміна=change-noun | C майже=almost непомітна=imperceptible , | L2 але=but | M2 з=from цього=this:це | V2 не=not випливає=follow-logically@deny-inference-with(не_випливає) , | L3 що=that-clause | S3 [ ми=we ] | V3 можемо=can | O3 її=it | V3b ігнорувати=ignore .
      clauses: 2=main 3=S2
      also: S C , L2 M2 V2 , L3 (S3 V3 V3b O3 / S3 O3 V3 V3b / O3 S3 V3 V3b)
      not: цього > це / цим / цьому @source-case(GENITIVE)
    denying-an-inference.4:
      say: S те=that , | L2 що=that-clause | O2 ці=this артефакти=artifact | V2 знайдено=find+IMPERSONAL | P2 тут=here , | X [ ще=yet ] | V не=not доводить=prove@deny-inference-with(не_доводить) , | L3 що=that-clause | O3 їх=they | P3 тут=here | V3 виготовлено=make:виготовити+IMPERSONAL .
      clauses: 2=in-S 3=O
      also: S , L2 (O2 V2 P2) , X V , L3 (O3 P3 V3)
    denying-an-inference.5:
      say: M з=from таких=such мізерних=meager доказів=evidence | V не=not можна=may-allowed>can@deny-inference-with(не_можна_зробити_висновок) | Vb зробити_висновок=conclude , | L2 що=that-clause | S2 ця=this харчова_добавка=food-additive | C2 нешкідлива=harmless .
      clauses: 2=O
      also: V (M Vb) , L2 S2 C2
    story.1:
      say: S Ніна=nina | V вимірювала=measure+PAST , | M2 якою=which мірою=extent | S2 колір=color | V2 впливає=influence-verb | O2 на=on поведінку=behavior бджіл=bee .
      clauses: 2=O
    story.2:
      say: S результати=result | V здавалися=seem+PAST | C однозначними=unequivocal , | L2 адже=because:адже | S2 майже=almost кожна=every бджола=bee | V2 летіла=fly+PAST | P2 до=to синіх=blue квітів=flower біля=near>next-to паркану=fence Сари=sara .
    story.3:
      say: S те=that>fact , | L2 що=that-clause | S2 вони=they | P2 там=there | V2 збираються=gather , | X ще=yet | V не=not доводить=prove , | L3 що=that-clause | S3 вони=they | V3 віддають_перевагу=prefer:віддавати_перевагу | O3 синьому=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V виявилося=turn-out+PAST , | L2 що=that-clause | S2 маленька=small донька=daughter Сари=sara | M2 нишком=surreptitiously | V2 частувала=serve:частувати+PAST | O2 бджіл=bee | M2b водою=water з=with цукром=sugar .
      clauses: 2=S
    story.5:
      say: S Ніна=nina | V переглянула=revise+PAST | O свою=her:свій методику=methodology , | L2 а=and:а | P2 в=in опублікованій=publish+PARTICIPLE статті=article | V2 подякувала=thank:подякувати+PAST | R2 своїй=her:свій наймолодшій=young+SUPERLATIVE колезі=colleague .
      clauses: 2=main
  questions:
    - Чому бджоли збиралися біля паркану? | Дитина давала їм воду з цукром. | Їм більше подобалися сині квіти. | Там не було вітру.
    - Кому Ніна подякувала у статті? | Доньці Сари. | Своєму професорові. | Панові Сілві.

diplomacy:
  title: Дипломатія
  patterns:
    softened-disagreement:
      name: М’яка незгода
      shape:
        - можливо , S V , але …
        - чи не V S … ?
        - S не впевнений , що …
      notes: soften-with(можливо) soften-with(чи_не) soften-with(дещо)
    tactful-refusal:
      name: Тактовна відмова
      shape:
        - S V б , але , на_жаль , …
        - на_жаль , S не має змоги V
      notes: tactful-refusal-with(на_жаль) tactful-refusal-with(змушений)
      forms:
        - змушений, змушена відмовитися
        - я волів би, воліла б не …
  sentences:
    softened-disagreement.1:
      say: X за_всієї_поваги=with-all-due-respect , | Xb чи=QUESTION>wonder+whether@soften-with(чи_не) | V не=not буде=be+FUTURE | S ця=this тактика=tactic | C дещо=somewhat контрпродуктивною=counterproductive ?
      also:
        - X , Xb (V S) C / X , Xb V C S / Xb V S C , X
        - X , (S V) C ~Xb
      not: чи не > якщо не @word-for-this-sense(чи,якщо) / чи ні @word-for-this-sense(не,ні) / або не @word-for-this-sense(чи,або)
    softened-disagreement.2:
      say: S [ я=i ] | V розумію=understand | O твоє=your роздратування=frustration , | L2 але=but | C2 не=not впевнений=certain@soften-with(не_впевнений) , | L3 що=that-clause | S3 він=he | V3 діяв=act+PAST | M3 зі=with>because-of злим_наміром=malice .
      clauses: 2=main 3=O2
      also: (S (V O) / O (S V) / V S O) , L2 C2 , L3 (S3 (V3 M3) / V3 S3 M3) / V O , L2 S C2 , L3 S3 V3 M3
    softened-disagreement.3:
      say: X цілком_можливо=quite-possibly@soften-with(цілком_можливо) , | S [ ти=you ] | V маєш_рацію=right-person:мати_рацію , | L2 але=but | X2 чи=QUESTION | V2 не=not допоміг=help+PAST би=CONDITIONAL | R2 нам=we+DATIVE | M2 більше=more | S2@focus-last примирливіший=conciliatory+COMPARATIVE тон=tone ?
      clauses: 2=main
      also: (X , S V / S , X , V) , L2 X2 (V2 R2 (M2 S2) / (S2 V2) R2 M2 / R2 V2 M2 S2 / S2 R2 V2 M2)
      not: допоміг би > допомогти би / допомагає би @past-form-for-unreal / допомогла би @verb-agrees-gender
    softened-disagreement.4:
      say: S [ ми=we ] | V дивимося=look>see | O на=on цю=this справу=matter | M дещо=somewhat>slightly@soften-with(дещо) інакше=differently , | L2 адже=because:адже | S2 прибутковість=profitability — | C2 не=not єдина=sole наша=our турбота=concern .
      also:
        - S (V O M) , L2 S2 — C2 / O S V M , L2 S2 — C2
        - ми дивимося на цю справу дещо інакше, адже прибутковість — не наша єдина турбота.
        - ми дещо інакше дивимося на цю справу, адже прибутковість — не наша єдина турбота.
      not: дещо інакше > деякий інакше @soften-with(дещо) / дещо інший / дещо інакший @form-needed(ADVERBIAL)
    softened-disagreement.5:
      say: X можливо=perhaps@soften-with(можливо) , | S [ я=i ] | V помиляюся=mistaken:помилятися , | L2 але=but | S2 ці=this цифри=figure-number , | X2 здається=seem , | V2 не=not підтверджують=substantiate | O2 вашої=your:ваш тези=claim-noun:теза .
      clauses: 2=main
      also: (X , S V / S , X , V) , L2 (S2 , X2 , / , X2 , S2) (V2 O2)
    tactful-refusal.1:
      say: L2 хоч=although:хоч як=how | S2 я=i | V2 ціную=appreciate | O2 вашу=your:ваш щедру=generous пропозицію=proposition , | X на_жаль=unfortunately>regret , | V змушена=must:змушений@tactful-refusal-with(змушена) | Vb відмовитися=decline .
      also: L2 S2 V2 O2 , (V , X , Vb / V Vb , X) / L2 V2 O2 , (X , S2 / S2 , X ,) V Vb / X , S2 V Vb , L2 V2 O2 / X , V Vb , L2 S2 V2 O2
      not: змушена > змушений @form-matches-speaker / змушено / змусити @tactful-refusal-with(змушена)
    tactful-refusal.2:
      say: X на_жаль=unfortunately>regret@tactful-refusal-with(на_жаль) , | T цього=this року=year | S [ ми=we ] | V не=not маємо=have змоги=possibility:змога>able | Vb субсидіювати=subsidize | O ваш=your:ваш фестиваль=festival .
      also: (X , S / S , X ,) (T V Vb O / V T Vb O / V Vb O T) / T (S , X , / , X , S) V Vb O
      not: змоги > змога / змогою / змозі @negation-case(GENITIVE)
    tactful-refusal.3:
      say: S я=i | C зворушена=touched | M вашою=your:ваш довірою=trust-noun , | L2 але=but | V2 воліла=prefer+PAST б=CONDITIONAL@tactful-refusal-with(воліла_б_не) | V2b не=not виступати=act:виступати | C2 посередницею=intermediary:посередниця .
      clauses: 2=main
      also:
        - S (C M) , L2 V2 (V2b C2)
        - C M , L2 S V2 V2b C2
        - C M , L2 V2 V2b C2 ~S
      not: воліла б > волів б @form-matches-speaker / воліти б / воліє б @past-form-for-unreal
    tactful-refusal.4:
      say: S я=i | M залюбки=gladly | V відредагував=edit:відредагувати+PAST | X би=CONDITIONAL | O антологію=anthology , | L2 але=but , | X2 на_жаль=unfortunately@tactful-refusal-with(на_жаль) , | S2 [ мій=my ] графік=schedule | C2 заповнений=full:заповнений .
      clauses: 2=main
      also:
        - S (M V X O / X M V O / M X V O / V X O M) , L2 (, X2 , S2 C2 / S2 , X2 , C2 / S2 C2 , X2)
        - M (V X) O , L2 (, X2 , S2 C2 / S2 , X2 , C2 / S2 C2 , X2) ~S
    tactful-refusal.5:
      say: L2 хоча=although | S2 ми=we | C2 не=not проти=against>averse | M2 майбутньої=future-adj співпраці=collaboration , | S [ ми=we ] , | X на_жаль=unfortunately@tactful-refusal-with(на_жаль) , | V не=not можемо=can | Vb прийняти=accept | O ці=this умови=terms .
      also:
        - L2 S2 C2 M2 , (S , X , / X , S) V Vb O / L2 S2 C2 M2 , O S , X , (V Vb) / L2 S2 C2 M2 , Vb O S , X , V / (S , X , / X , S) V Vb O , L2 S2 C2 M2
        - L2 C2 M2 , (S2 , X , / X , S2) V Vb O
    story.1:
      say: S Омар=omar , | S2 який=RELATIVE | V2 вважав=consider-regard+PAST | O2 себе=self | C2 віртуозом=virtuoso гітари=guitar , | V зголосився=offer:зголоситися+PAST | T щовечора=every+evening | Vb грати=play-music | P в=in ресторані=restaurant Тома=tom .
      clauses: 2=in-S
    story.2:
      say: L2 хоч=although:хоч як=how | S2 я=i | V2 ціную=value-verb | O2 твою=your пропозицію=offer-noun , | S я=i | V не=not міг=can+PAST | X би=CONDITIONAL | Vb позбавити=deprive | O сім’ю=family | Ob твого=your товариства=companionship .
    story.3:
      say: S це=this:це>that | C дуже=very люб’язно=thoughtful:люб’язно | M з=from твого=your>you боку=side , | L2 але=but | S2 ти=you , | X2 можливо=perhaps , | M2 трохи=slightly | V2 переоцінюєш=overestimate | O2 нашу=our жертву=sacrifice .
      clauses: 2=main
    story.4:
      say: T нарешті=finally | S Том=tom | V зізнався=confess:зізнатися+PAST , | L2 що=that-clause | S2 Омарові=omar+POSSESSIVE тужливі=melancholy пісні=song | T2 якось=once:якось | V2 довели=lead-to:довести+PAST | O2 двох=two клієнтів=customer | M2 до=to сліз=tear>cry .
      clauses: 2=O
    story.5:
      say: T тепер=now:тепер | S Омар=omar | V грає=play-music | Tb лише=only перед=before>at закриттям=closing-time , | L2 і=and | S2 гості=guest | V2 розходяться=disperse | T2 за=within:за лічені=a-few:лічені хвилини=minute .
      clauses: 2=main
  questions:
    - Чому Том спочатку відмовив? | Омарові пісні довели клієнтів до сліз. | Омар хотів забагато грошей. | Ресторан був замалий.
    - Коли Омар грає тепер? | Перед закриттям. | В обід. | Лише на днях народження.

literature:
  title: Література
  patterns:
    setting-a-scene:
      name: Тло оповіді
      shape:
        - P V S
        - S V , а P V S
      notes: imperfective-for-ongoing place-first verb-before-new-subject
      forms: стояв, мерехтіло, пахла
    foreshadowing:
      name: Натяк на майбутнє
      shape:
        - S і гадки не мав , що S V
        - S судилося V
      notes: foreshadow-with(судилося) foreshadow-with(і_гадки_не_мав) reported-tense-stays
      forms:
        - вона не знала, що це змінить
        - через роки він згадає
  sentences:
    setting-a-scene.1:
      say: S озеро=lake | V мерехтіло=shimmer+PAST@imperfective-for-ongoing | P в=in місячному_сяйві=moonlight , | L2 а=and:а | P2 долиною=valley+through | V2@verb-before-new-subject відлунював=echo-verb+PAST | S2 далекий=distant дзвін=bell .
      clauses: 2=main
      also: (S V P) , L2 (P2 V2 S2 / S2 (V2 P2) / V2 P2 S2) / (P2 V2 S2 / S2 (V2 P2) / V2 P2 S2) , L2 S V P
      not: мерехтіло > мерехтів / мерехтіла @verb-agrees-gender / мерехтітиме @tense-matches-time
    setting-a-scene.2:
      say: P у=in>at кінці=end саду=orchard | V@verb-before-new-subject стояв=stand+PAST@imperfective-for-ongoing | S суворий=austere будинок=house із=with хиткими=rickety дерев’яними=wooden сходами=staircase .
      also:
        - S V P / V P S
        - у кінці саду стояв суворий будинок із дерев’яними хиткими сходами.
      not: стояв > стояла / стояло @verb-agrees-gender / стоячи @form-needed(PAST)
    setting-a-scene.3:
      say: P надворі=outside-adv | V@verb-before-new-subject лютував=blow:лютувати+PAST@imperfective-for-ongoing | S буревій=gale , | L2 а=whereas:а>while | P2 всередині=inside-adv | S2 мандрівники=traveler | V2 тулилися=huddle+PAST | P2b навколо=around мерехтливої=flicker:мерехтливий свічки=candle .
      clauses: 2=main
      also: (P V S) , L2 (P2 (S2 V2 P2b) / S2 (P2 V2) P2b)
    setting-a-scene.4:
      say: P високо=high-adv над=over сонним=sleep:сонний містом=town | Pb на=on візерунчастому=ornate залізному=iron:залізний балконі=balcony | V@verb-before-new-subject сиділа=perch+PAST@imperfective-for-ongoing | S самотня=solitary сова=owl .
      also:
        - P (Pb V S) / Pb P V S / S V (P Pb)
        - високо над сонним містом на залізному візерунчастому балконі сиділа самотня сова.
    setting-a-scene.5:
      say: V@verb-before-new-subject тривав=last-verb+PAST>ebb@imperfective-for-ongoing | S відплив=tide:відплив , | L2 і=and | S2 порожня=empty гавань=harbor | V2 пахла=smell+PAST | M2 сіллю=salt+INSTRUMENTAL@verb-takes-case(пахнути,INSTRUMENTAL) .
      clauses: 2=main
      also: (S V) , L2 (S2 V2 M2)
      not: сіллю > сіль / солі / від солі @verb-takes-case(пахнути,INSTRUMENTAL)
    foreshadowing.1:
      say: S вона=she | V [ й=EMPHASIS ] гадки=idea:гадка>know@foreshadow-with(гадки_не_мала) не=not мала=have+PAST , | L2 що=that-clause | S2 ця=this дрібниця=trifle | V2 змінить=change+FUTURE@reported-tense-stays | O2 плин=course-direction її=her життя=life .
      clauses: 2=O
      also:
        - L2 S2 V2 O2 , S V
        - вона не мала й гадки, що ця дрібниця змінить плин її життя.
      not: змінить > змінить би @reported-tense-stays / буде змінити / змінити @form-needed(FUTURE)
    foreshadowing.2:
      say: T через=after:через>later багато=many років=year | S він=he | V згадає=remember:згадати+FUTURE@foreshadow-with(згадає) | O її=her загадкову=inscrutable усмішку=smile-noun | L2 й=and | T2 нарешті=finally | V2 збагне=understand:збагнути+FUTURE | O2 її=its значення=meaning .
      clauses: 2=main
      also: (T S V O / S T V O / S V O T / S V T O) L2 (T2 V2) O2
    foreshadowing.3:
      say: S ніхто=nobody з=from>of нас=we | T тоді=at-that-time | V не=not підозрював=suspect+PAST@foreshadow-with(не_підозрював) , | L2 що=that-clause | S2 лагідний=gentle дощ=rain | V2 віщує=herald | O2 повінь=flood століття=century .
      clauses: 2=O
      also: (S T V) , L2 S2 V2 O2
      not: не підозрював > підозрював @negative-concord(ніхто) / не підозрювали / не підозрювати @verb-agrees
    foreshadowing.4:
      say: E цьому=this>it літу=summer+DATIVE | V судилося=must:судитися+PAST>be@foreshadow-with(судилося) | Vb стати=become>be | C їхнім=their останнім=last спільним=together:спільний літом=summer | T перед=before розривом=rift між=between сім’ями=family .
      also:
        - T E V Vb C
        - цьому літу судилося стати останнім їхнім спільним літом перед розривом між сім’ями.
      not: цьому літу судилося > це літо судилося @verb-takes-case(судитися,DATIVE) / цьому літу судився / це літо судився @fixed-expression(судилося)
    foreshadowing.5:
      say: T зрештою=eventually | S час=time | V доведе=prove:довести+FUTURE>vindicate@foreshadow-with(доведе) | O мою=my>i правоту=vindicate+PART , | L2 але=but | T2 того=that вечора=evening | O2 моє=my застереження=warning | V2 зустріли=meet+PAST>receive | M2 глузуванням=derision+INSTRUMENTAL .
      clauses: 2=main
      also: (T S) V O , L2 (T2 O2) (V2 M2) / S V T O , L2 T2 O2 V2 M2
    story.1:
      say: P над=over річкою=river | V@verb-before-new-subject стелився=lie:стелитися+PAST | S туман=fog , | L2 а=and:а | S2 понура=forlorn постать=figure-person | V2 сиділа=sit+PAST , | V3 чекаючи=wait+CONVERB | O3 на=on>for останній=last автобус=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: "S то=it:то | V був=be+PAST | C Лео=leo : | S2 він=he | V2 журився=brood+PAST | M2 через=because-of>about роман=novel , | O3 який=RELATIVE | T3 уже=already | V3 відхилили=reject+PAST | S3 дев’ять=nine видавців=publisher ."
      clauses: 2=main 3=in-M2
    story.3:
      say: S він=he | V залишив=leave-behind+PAST | O рукопис=manuscript | P на=on лавці=bench , | V2 і=EMPHASIS гадки=idea:гадка>know не=not маючи=have+CONVERB , | L3 що=that-clause | S3 той=that>it | V3 повернеться=return+FUTURE | T3 вже=already за=within:за тиждень=week .
      clauses: 3=O2
    story.4:
      say: S водій=driver автобуса=bus | V знайшов=find+PAST | O його=it , | V2 прочитав=read:прочитати+PAST | T2 за_ніч=overnight | L3 і=and | V3 передав=hand-verb:передати+PAST | R3 своїй=his:свій доньці=daughter , редакторці=editor:редакторка .
      clauses: 2=main 3=main
    story.5:
      say: S рукопис=manuscript>it | V повернувся=return+PAST | M з=with договором=contract і=and запискою=note від=from водія=driver , | S2 який=RELATIVE | V2 вимагав=demand+PAST | O2 продовження=sequel .
      clauses: 2=in-M
  questions:
    - Де Лео залишив рукопис? | На лавці. | В автобусі. | У бібліотеці.
    - Хто був редактором? | Донька водія. | Дружина водія. | Подруга Мії.

layers:
  title: Шари
  patterns:
    nested-clauses:
      name: Думка в думці
      shape: S V , що S , який V … , V O
      notes: nested-clauses that-clause-with(що) relative-word-form
    the-aside:
      name: Вставне зауваження
      shape:
        - S , треба сказати , V
        - S , як S V , C
      notes: aside-after-phrase extra-information
      forms:
        - треба сказати
        - до речі
        - як ви пам’ятаєте
  sentences:
    nested-clauses.1:
      say: S [ я=i ] | V підозрюю=suspect , | L2 [ що=that-clause ] | S2 чоловік=man , | S3 який=RELATIVE@nested-clauses | V3 продав=sell+PAST | R3 нам=we | O3 цей=this старовинний=antique годинник=clock , | V2 вигадав=fabricate+PAST | O2 усю=whole історію=story:історія його=its походження=origin .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (V3 R3 O3) , (V2 O2) / S V , L2 O2 V2 S2 , S3 (V3 R3) O3
      not: який > якого / якому / яка @relative-word-form
    nested-clauses.2:
      say: S кураторка=curator:кураторка | V визнала=admit+PAST , | L2 що=that-clause | S2 ваза=vase , | O3 яку=RELATIVE@nested-clauses | V3 купив=buy+PAST | S3 музей=museum , | V2 була=be+PAST | C2 копією=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , O3 (V3 S3) , (V2 C2)
      not: яку > яка / який / якою @relative-word-form
    nested-clauses.3:
      say: S [ ти=you ] | V [ не=not ] знаєш=know , | L2 чи=whether | S2 водії=driver , | S3 чиї=whose-link@nested-clauses вантажівки=truck | T3 вчора=yesterday | V3 зіткнулися=collide+PAST , | T2 досі=still | P2 в=in лікарні=hospital ?
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (T3 V3) , T2 P2 / S V , L2 T2 P2 S2 , S3 (T3 V3)
    nested-clauses.4:
      say: S я=i | C радий=glad , | L2 що=that-clause | S2 розділ=chapter , | O3 який=RELATIVE@nested-clauses | S3 [ моя=my ] редакторка=editor:редакторка | V3 вважала=consider-regard+PAST | C3 зайвим=superfluous , | V2 став=become+PAST | C2 улюбленим=favorite | E2 у=at читачів=reader .
      clauses: 2=O 3=in-S2
      also: S C , L2 S2 , O3 (S3 V3-C3) , (V2 C2 E2)
    nested-clauses.5:
      say: S лікарі=doctor | V попереджають=warn:попереджати , | L2 [ що=that-clause ] | S2 люди=people , | S3 які=RELATIVE@nested-clauses | M3 надто=too мало=little-amount | V3 сплять=sleep , | C2 більш=more схильні=prone | M2 до=to інфекцій=infection .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (M3 V3) , (C2 M2) / S V , L2 (C2 M2) S2 , S3 (M3 V3)
      not: які > який / яких / яким @relative-word-form
    the-aside.1:
      say: O рішення=decision , | X@aside-after-phrase треба=must:треба сказати=say@extra-information , | V [ було=be+PAST ] ухвалено=make:ухвалити+IMPERSONAL | M надто=too швидко=quickly і=and без=without [ жодних=none>any ] консультацій=consultation .
      also:
        - (X , O V / O V , X ,) M / O V M , X
        - рішення, треба сказати, було ухвалено без жодних консультацій і надто швидко.
      not: сказати > скаже / сказано / сказавши @fixed-expression(треба_сказати)
    the-aside.2:
      say: S [ мій=my ] старший_брат=older-brother , | S2 який=RELATIVE , | X2@aside-after-phrase до_речі=incidentally@extra-information , | V2 ненавидить=abhor | O2 довгі=long промови=speech , | V говорив=speak+PAST | T майже=almost дві=two години=hour .
      clauses: 2=in-S
      also: S , S2 (, X2 , V2 O2 / , X2 , O2 V2 / V2 , X2 , O2) , (V T)
      not: який > якого / якому / хто @relative-word-form
    the-aside.3:
      say: S гірська=mountain:гірський дорога=road , | L2 як=as@extra-information | S2 [ ви=you:ви ] , | X2 мабуть=probably , | V2 пам’ятаєте=remember , | T взимку=in+winter | C сумнозвісна=notoriously:сумнозвісний | M своєю=its:свій підступністю=treacherous:підступність .
      also: (S , L2 S2 , X2 , V2 , / L2 S2 , X2 , V2 , S) (T C-M) / T S , L2 S2 , X2 , V2 , C M / L2 S2 , X2 , V2 , T S C M
    the-aside.4:
      say: S її=her схожість=resemblance із=with>to матір’ю=mother — | L2 [ і=and ] | S2 [ я=i ] | V2 не=not перебільшую=exaggerate@extra-information — | C просто=simply>really разюча=uncanny .
      also: S C , L2 S2 V2
    the-aside.5:
      say: S наш=our метод=method , | L2 якщо=if@extra-information | O2 його=it | V2 можна=may-allowed>can | V2b назвати=call-name | C2 методом=method+INSTRUMENTAL , | T спочатку=at-first | V був=be+PAST | C доволі=rather безладним=haphazard .
      also: S , L2 (O2 V2 V2b / V2 (O2 V2b)) C2 , (T V C / V (T C)) / T S , L2 (O2 V2 V2b / V2 (O2 V2b)) C2 , V C / (T S) V C , L2 (O2 V2) V2b C2
      not: методом > методу / методі / методи @complement-case(INSTRUMENTAL)
    story.1:
      say: S Лео=leo | V боявся=fear-verb+PAST , | L2 що=that-clause | S2 друзі=friend , | M3 з=from яких=RELATIVE | S3 він=he | V3 списав=write:списати+PAST>inspire | O3 своїх=his:свій персонажів=character-story , | V2 образяться=resent+FUTURE | O2 за=for:за свої=their:свій портрети=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S роман=novel , | X@aside-after-phrase треба=must:треба визнати=admit , | M докладно=in-detail | V описував=describe+PAST | O усі=all їхні=their дивацтва=idiosyncrasy .
    story.3:
      say: M на=to:на його=his жах=consternation , | S пані_Новак=ms-novak , | X@aside-after-phrase прототип=model-original його=his пихатої=haughty королеви=queen , | V попросила=ask-request+PAST | O про=about зустріч=appointment:зустріч>see .
    story.4:
      say: S я=i | V вважаю=think:вважати , | L2 що=that-clause | S2 королева=queen , | O3 яку=RELATIVE | S3 всі=everyone | V3 називають=call-name:називати | C3 нестерпною=difficult:нестерпний , — | C2 ваш=your:ваш єдиний=sole розсудливий=sensible персонаж=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T потім=then | M без=without жодного=none слова=word докору=reproach | S вона=she | V вручила=hand-verb+PAST | R йому=he | O список=list із=from>of сорока=forty орфографічних=spelling:орфографічний помилок=mistake .
  questions:
    - Якою пані Новак вважала королеву? | Розсудливою. | Жорстокою. | Нудною.
    - Що вона дала Лео? | Список помилок. | Листа від свого юриста. | Книжку на підпис.

near-misses:
  title: За крок від
  patterns:
    deciding-factor:
      name: Що стало вирішальним
      shape: якби не S , S V б
      notes: were-it-not-with(якби_не) unreal-result-with(б) form-needed(NOMINATIVE)
      forms: ваша порада → якби не ваша порада
    on-the-verge:
      name: Ось-ось станеться
      shape:
        - S на межі …
        - S ось-ось V
        - S мало не V
      notes: on-the-verge-with(на_межі) on-the-verge-with(ось-ось) nearly-with(мало_не)
      forms:
        - крах → на межі краху
        - плакала → мало не плакала
  sentences:
    deciding-factor.1:
      say: L2 якби=if:якби не=not@were-it-not-with(якби_не) | S2 щорічна=annual субсидія=subsidy , | S театр=theater | T давно=long-ago | V закрився=close:закритися+PAST | X б=CONDITIONAL .
      also: L2 S2 , (S T (V X) / S V X T / T X (V S)) / S (T (V X) / V X T) , L2 S2 / S , L2 S2 , T (V X)
      not: якби не > якщо не @word-for-this-sense(якби,якщо) / якби ні @word-for-this-sense(не,ні) / якби не для @word-not-needed(для)
    deciding-factor.2:
      say: L2 якби=if:якби не=not@were-it-not-with(якби_не) | S2 ваша=your:ваш мудра=wise порада=counsel , | S я=i | V підписала=sign+PAST | X б=CONDITIONAL | O той=that договір=contract .
      also:
        - L2 S2 , S (V X O / X V O / X O V / O V X) / S (V X) O , L2 S2
        - L2 S2 , V X O / V X O , L2 S2 ~S
      not: порада > пораду / поради / порадою @form-needed(NOMINATIVE)
    deciding-factor.3:
      say: L2 якби=if:якби не=not@were-it-not-with(якби_не) | S2 щоденна=daily морока=drudgery з=with миттям=wash:миття+VERBAL_NOUN посуду=dishes , | S моя=my робота=job | V була=be+PAST | X б=CONDITIONAL | C ідеальною=perfect .
      also:
        - L2 S2 , S X V C / S (V X) C , L2 S2
        - S , L2 S2 , V X C
    deciding-factor.4:
      say: L2 якби=if:якби>without не=not@were-it-not-with(якби_не) | S2 надзвичайна=remarkable:надзвичайний спритність=agility нашої=our воротарки=goalkeeper:воротарка , | S ми=we | V програли=lose-game+PAST | X б=CONDITIONAL | O фінал=final-match .
      also:
        - L2 S2 , (S X V O / S X O V / O S V X / O S X V) / S (V X) O , L2 S2
        - L2 S2 , V X O / V X O , L2 S2 ~S
      not: програли б > програли @word-needed(б) / програємо б / програти б @past-form-for-unreal
    deciding-factor.5:
      say: L2 якби=if:якби не=not@were-it-not-with(якби_не) | S2 його=his сором’язливість=timidity , | S усі=everyone | V знали=know+PAST | X б=CONDITIONAL | O про=about його=his хист=aptitude до=to>for музики=music .
      also: L2 S2 , (S X V O / O V X S / O S V X) / (S V X O / S X V O / O V X S) , L2 S2
    on-the-verge.1:
      say: S компанія=company | V була=be+PAST | C на=on межі=verge@on-the-verge-with(на_межі) краху=collapse-noun+GENITIVE , | L2 коли=when-link | S2 благодійниця=philanthropist:благодійниця | V2 сплатила=pay:сплатити+PAST | O2 її=its борги=debt .
      also:
        - S V C , L2 (S2 V2 O2) / L2 S2 V2 O2 , S V C / L2 S V C , (S2 V2 O2)
        - S2 V2 O2 , L2 S V C
      not: краху > крах / крахом / до краху @preposition-takes-case(на_межі,GENITIVE)
    on-the-verge.2:
      say: T колись=formerly | S ці=this річки=river | V кишіли=teem+PAST | O рибою=fish+INSTRUMENTAL , | S2 яка=RELATIVE | T2 тепер=now:тепер | C2 на=on межі=verge@on-the-verge-with(на_межі) вимирання=extinction .
      clauses: 2=in-O
      also: (T S V) O , S2 T2 C2
      not: на межі > на межу / в межі / на межа @fixed-expression(на_межі)
    on-the-verge.3:
      say: S [ я=i ] | T [ вже=already ] | V збиралася=about-to:збиратися+PAST>verge@on-the-verge-with(збиралася) | Vb дорікнути=rebuke | R помічникові=assistant+DATIVE , | L2 коли=when-link | V2 помітила=notice+PAST | O2 власну=own помилку=mistake .
      also:
        - S (T V) (Vb R) , L2 (V2 O2) / L2 S T V Vb R , V2 O2 / L2 V2 O2 , S T V Vb R
        - S V2 O2 , L2 T V Vb R
    on-the-verge.4:
      say: T після=after [ багатьох=many ] років=year здогадів=conjecture | S науковці=scientist | Tb ось-ось=about-to>verge@on-the-verge-with(ось-ось) | V розгадають=unravel+FUTURE | O таємницю=mystery .
      also: (T S) (Tb-V O) / S Tb V O T
      not: розгадають > розгадали / розгадати / розгадавши @verb-form-after(ось-ось,FUTURE)
    on-the-verge.5:
      say: S вона=she | M так=so-degree | V зраділа=elated:зрадіти+PAST | O новині=news+DATIVE , | L2 що=that-clause | X2 мало=few>verge не=not@nearly-with(мало_не) | V2 розплакалася=cry:розплакатися+PAST>tear .
      also: (S (M-V O) / O S M V) , L2 X2 V2 / M S V O , L2 X2 V2
    story.1:
      say: S Том=tom | T уже=already майже=almost>verge | V заснув=fall-asleep+PAST , | L2 коли=when-link | S2 його=his собака=dog | V2 почав=begin+PAST | M2 несамовито=hysterically | V2b гавкати=bark .
    story.2:
      say: V2 не=not зумівши=manage+CONVERB>unable | V2b заспокоїти=calm-verb | O2 тварину=animal , | S він=he | M неохоче=reluctantly | V пішов=go:піти+PAST>follow | Pb за=behind нею=it | P до=to ресторану=restaurant .
    story.3:
      say: P на=on>in кухні=kitchen | S обпалений=singe+PARTICIPLE рушник=towel на=on гарячій=hot плиті=stove | T ось-ось=about-to | V мав=have+PAST>be | Vb спалахнути=catch-fire .
    story.4:
      say: L2 якби=if:якби не=not | S2 його=his героїчний=heroic собака=dog , | S Том=tom | V утратив=lose:втратити+PAST | X би=CONDITIONAL | O все=everything .
    story.5:
      say: L проте=however | S герой=hero-brave | V не_зважав=ignore:не_зважати+PAST | O на=on плиту=stove , | L2 а=and:а | M2 тужливо=wistfully | V2 дивився=look+PAST>gaze | O2 на=on>at холодильник=refrigerator .
      clauses: 2=main
  questions:
    - Що ось-ось мало спалахнути? | Рушник. | Штора. | Меню.
    - Що насправді цікавило собаку? | Холодильник. | Дим. | Кішка надворі.

economy:
  title: Ощадливість у словах
  patterns:
    leaving-out-repeats:
      name: Без повторів
      shape: S V O , а S — O
      notes: repeat-left-out parallel-halves
      forms: сестра має хист до науки, а я — до кулінарії
    former-and-latter:
      name: Перший і другий
      shape:
        - перший … , другий …
        - … і … відповідно
      notes: former-latter-with(перший,другий) respectively-with(відповідно)
      forms:
        - перший, перша, перше
        - другий, друга, друге
        - останній, остання, останнє
  sentences:
    leaving-out-repeats.1:
      say: S одні=some:одні [ люди=people ] | V знаходять=find:знаходити | O щастя=happiness | P у=in спонтанності=spontaneity , | L2 [ а=and:а ] | S2 інші=other@repeat-left-out — | P2 у=in ретельно=carefully:ретельно спланованому=plan-verb:спланувати+PARTICIPLE розпорядку=routine .
      clauses: 2=main
      also: S O V P , L2 S2 — P2 / S V O P2 , L2 S2 — P
      not: інші > інших / іншим / іншими @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S [ моя=my ] молодша_сестра=younger-sister | V має=have | O хист=knack | M до=to>for науки=science , | L2 а=and:а | S2 я=i@repeat-left-out — | M2@manner-after-subject до=to>for кулінарії=cooking .
      clauses: 2=main
      not: я > мене / мені / мною @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S перший=first критик=critic | V назвав=call-name+PAST | O роман=novel | C ліричним=lyrical , | S2 другий=second@repeat-left-out — | C2 сентиментальним=sentimental , | L3 [ а=and:а ] | S3 третій=third — | C3 нудним=tedious .
      clauses: 2=main 3=main
      also: (S O) V C , S2 — C2 , L3 S3 — C3
      not: нудним > нудно / нудного / нудною @complement-case(INSTRUMENTAL)
    leaving-out-repeats.4:
      say: S ми=we | V відвели=allot+PAST | O дві=two години=hour | M на=for:на>to презентацію=presentation | L2 і=and | O2@repeat-left-out лише=only десять=ten хвилин=minute — | M2@focus-last на=for:на>to запитання=question .
      clauses: 2=main
      also:
        - (S V O M / S V M O / M S V O / O S V M) L2 O2 — M2
        - (M S V O / S V M O) L2 M2 — O2
    leaving-out-repeats.5:
      say: S вона=she | V могла=can+PAST | Vb прикинутися=feign:прикинутися | C хворою=sick>illness , | L2 щоб=so-that | V2 уникнути=avoid:уникнути | O2 наради=meeting , | L3 але=but | V3 не=not захотіла=want:захотіти+PAST>choose@repeat-left-out .
      clauses: 3=main
      also: L2 V2 O2 , S V Vb C , L3 V3 / S , L2 V2 O2 , V Vb C , L3 V3
    former-and-latter.1:
      say: "S [ я=i ] | V маю=have | O кішку=cat й=and собаку=dog : | S2 перша=former-first@former-latter-with(перша,другий) | C2 ледача=lazy , | L3 [ а=and:а ] | S3 другий=second>latter | C3 енергійний=energetic ."
      clauses: 2=main 3=main
      not: перша > перший / перше / перші @noun-gender(кішка,FEMININE)
    former-and-latter.2:
      say: S головна=main будівля=building та=and:та прибудова=annex | V мають=have | X відповідно=respectively@respectively-with(відповідно) | O двадцять=twenty і=and дванадцять=twelve кімнат=room .
      also:
        - S V O X / S X V O
        - головна будівля і прибудова мають відповідно двадцять та дванадцять кімнат.
        - головна будівля і прибудова мають двадцять та дванадцять кімнат відповідно.
      not: відповідно > відповідний / відповідна / відповідь @respectively-with(відповідно)
    former-and-latter.3:
      say: L2 якщо=if | V2 [ треба=must:треба ] | V2b вибирати=choose:вибирати | O2 між=between лестощами=flattery та=and:та відвертою=candid критикою=criticism , | S [ я=i ] | V віддаю_перевагу=prefer:віддавати_перевагу | O останній=latter+DATIVE@stand-in-word(останній) .
      also: S V O , L2 V2 V2b O2
      not: останній > остання / останню / останньою @verb-takes-case(віддавати_перевагу,DATIVE)
    former-and-latter.4:
      say: S їхні=their син=son і=and донька=daughter | V вивчають=study | X відповідно=respectively@respectively-with(відповідно) | O зоологію=zoology та=and:та антропологію=anthropology .
      also:
        - S V O X / S X V O
        - їхні син та донька вивчають відповідно зоологію і антропологію.
        - їхні син та донька вивчають зоологію і антропологію відповідно.
        - їхні донька і син вивчають відповідно антропологію та зоологію.
    former-and-latter.5:
      say: S ми=we | V розглядали=consider+PAST | O і=and>both дерево=wood , і=and сталь=steel , | L2 але=but | S2 лише=only остання=latter@stand-in-word(остання) | V2 була=be+PAST | C2 достатньо=sufficiently довговічною=durable .
      clauses: 2=main
      also:
        - S V O , L2 C2 V2 S2
        - ми розглядали дерево і сталь, але лише остання була достатньо довговічною.
        - ми розглядали дерево і сталь, але достатньо довговічною була лише остання.
    story.1:
      say: "S Том=tom і=and Омар=omar | V узяли_участь=take-part+PAST | P у=in конкурсі=contest супів=soup : | S2 перший=former-first — | M2@manner-after-subject упевнено=confidently , | S3 другий=second>latter — | M3@manner-after-subject помилково=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Том=tom | V приніс=bring+PAST | O солідну=formidable колекцію=collection рідкісних=rare спецій=spice , | L2 а=and:а | S2 Омар=omar — | O2 одну-єдину=sole:один-єдиний цибулину=onion:цибулина .
      clauses: 2=main
    story.3:
      say: M на=to:на загальний=everyone:загальний подив=amazement , | S кухар=cook-noun і=and вчитель=teacher | V посіли=finish-rank:посісти+PAST | X відповідно=respectively | O друге=second й=and перше=first місця=place .
    story.4:
      say: S Омар=omar | M із=with жахом=consternation>aghast | V виявив=discover+PAST , | L2 що=that-clause | V2 відніс=take-somewhere+PAST>carry | R2 суддям=judge-contest | O2 запасну=spare каструлю=pot Тома=tom .
      clauses: 2=O
    story.5:
      say: S Том=tom | M великодушно=magnanimous:великодушно | V прийняв=accept+PAST | O поразку=lose-game:поразка від=from самого=EMPHASIS себе=self , | L2 тож=so:тож | S2 він=he | V2 залишив=leave-behind+PAST>keep | R2 собі=self | O2 медаль=medal , | L3 а=and:а | S3 Омар=omar — | O3 квіти=flower .
      clauses: 2=main 3=main
  questions:
    - Чому переміг Омар? | Він помилково подав суп Тома. | Він додав рідкісні спеції. | Судді обожнювали цибулю.
    - Що залишив собі Омар? | Квіти. | Медаль. | Каструлю.

the-last-word:
  title: Останнє слово
  patterns:
    conceding-then-returning:
      name: Визнати чуже й повернутися до свого
      shape:
        - щоправда , S V , але …
        - хай S і C , але …
      notes: concede-return-with(щоправда,але) concede-return-with(хай,але)
      forms:
        - щоправда, звісно, визнаю
        - але, проте, однак
    all-the-more:
      name: Причина, що підсилює
      shape: S тим C , що S V
      notes: all-the-more-with(тим…що) form-needed(COMPARATIVE)
      forms:
        - тривожна → тим тривожніша, що …
        - ціную → тим більше ціную, що …
  sentences:
    conceding-then-returning.1:
      say: X щоправда=admittedly@concede-return-with(щоправда,але) , | S метод=method | C застарілий=outmoded , | L2 але=but | S2 [ він=it ] | T2 досі=still | V2 працює=work-function | M2 краще=well+COMPARATIVE | M2b за=than:за будь-який=any інший=other .
      clauses: 2=main
      also: (X , S / S , X ,) C , L2 (S2 (T2 V2) / T2 S2 V2 / V2 S2 T2) M2 M2b
      not: але > ніж / щоб / крім @concede-return-with(щоправда,але)
    conceding-then-returning.2:
      say: X@comment-first справді=really>true@concede-return-with(справді,проте) , | O багато=many завдань=task | V можна=may-allowed>can | Vb автоматизувати=automate , | L2 проте=however>but | S2 людське=human судження=judgment | V2 залишається=remain | C2 найважливішим=paramount .
      clauses: 2=main
      also: (X , O V Vb / O X V Vb / X , V Vb O / X , Vb V O) , L2 (S2 V2 C2 / C2 V2 S2)
    conceding-then-returning.3:
      say: L2 хай=let:хай>may@concede-return-with(хай,але) | S2 він=he | C2 [ і=EMPHASIS ] відлюдник=recluse , | L@correlative-opens-main(але) але=but | T ніколи=never | V не=not відмовлявся=refuse+PAST | Vb допомогти=help | R сусідові=neighbor+DATIVE .
      also: (L2 S2) C2 , L (T V (Vb R) / (Vb R) T V) / L2 C2 , L S2 T V Vb R
      not: але > ніж / щоб / тому @concede-return-with(хай,але)
    conceding-then-returning.4:
      say: S [ я=i ] | V визнаю=concede@concede-return-with(визнаю,але) , | L2 [ що=that-clause ] | S2 ти=you | V2 був=be+PAST | C2 утомлений=tired , | L3 але=but | S3 це=this:це>that | V3 не=not виправдовує=excuse-verb | O3 твоїх=your зневажливих=disparaging зауважень=remark .
      clauses: 2=O 3=main
      also: S V , L2 S2 V2 C2 , L3 O3 S3 V3 / S2 V2 C2 , S V , L3 S3 V3 O3
    conceding-then-returning.5:
      say: "X звісно=of-course@concede-return-with(звісно,однак) , | S ми=we | V мали=have+PAST | O сумніви=qualm , | L2 однак=however:однак>but | S2 факт=fact | V2 залишається=remain | C2 фактом=fact@fixed-expression(факт_залишається_фактом) : | S3 план=plan | V3 удався=succeed+PAST ."
      clauses: 2=main 3=main
      also: "(X , S V O / S , X , V O / X , O S V / O S , X , V) , L2 S2 V2 C2 : (S3 V3)"
      not: фактом > факту / факті / факти @fixed-expression(факт_залишається_фактом)
    all-the-more.1:
      say: S її=her успіх=success | C тим=all-the-more:тим@all-the-more-with(тим…що) визначніший=remarkable+COMPARATIVE , | L2 що=that-clause | S2 вона=she | V2 не=not мала=have+PAST | O2 кого=who>nobody | V2b наслідувати=emulate .
      also: (S C) , L2 S2 V2 O2 V2b / S C , L2 V2b S2 V2 O2
      not: тим визначніший > тим найвизначніший @form-needed(COMPARATIVE) / той визначніший / чим визначніший @all-the-more-with(тим…що)
    all-the-more.2:
      say: S тиша=silence | V була=be+PAST | C тим=all-the-more:тим@all-the-more-with(тим…що) тривожнішою=unnerving+COMPARATIVE , | L2 що=that-clause | S2 будинок=house | V2 був=be+PAST | C2 повний=full дітей=child .
      also: (S V C) , L2 S2 V2 C2
      not: тим тривожнішою > тим найтривожнішою @form-needed(COMPARATIVE) / та тривожнішою / чим тривожнішою @all-the-more-with(тим…що)
    all-the-more.3:
      say: S [ я=i ] | M тим_більше=all-the-more@all-the-more-with(тим_більше…що) | V ціную=value-verb | O ваш=your:ваш візит=visit-noun , | L2 що=that-clause | S2 ви=you:ви | C2 такі=such>so-degree зайняті=busy .
      also: (S-V M O) , L2 S2 C2
    all-the-more.4:
      say: S помилка=mistake | C тим=all-the-more:тим@all-the-more-with(тим…що) іронічніша=ironic+COMPARATIVE , | L2 що=that-clause | S2 [ вона=it ] | V2 трапилася=happen:трапитися+PAST>appear | P2 в=in книжці=book про=about точність=accuracy .
      also: (S C) , L2 (S2 V2) P2
      not: тим іронічніша > тим найіронічніша @form-needed(COMPARATIVE) / той іронічніша / чим іронічніша @all-the-more-with(тим…що)
    all-the-more.5:
      say: S ця=this бібліотека=library | E нам=we+DATIVE | M тим_більше=all-the-more@all-the-more-with(тим_більше…що) | V потрібна=necessary>need , | L2 що=that-clause | S2 іншої=other+GENITIVE | P2 поблизу=vicinity:поблизу | V2 немає=not+exist .
      also: (S E (M V) / S M (V E) / S V E M / E S (M V) / E M V S / M E V S) , L2 (S2 P2 V2)
    story.1:
      say: T через=after:через десять=ten років=year | Tb після=after приїзду=arrive:приїзд до=to>in міста=town | S Мія=mia | V запросила=invite+PAST | O всіх=all своїх=her:свій друзів=friend | P на=to:на вечерю=dinner .
    story.2:
      say: X щоправда=admittedly , | S я=i | T часто=often | V змушувала=make:змушувати+CAUSATIVE | O вас=you-plural | Vb чекати=wait , | L2 але=but | T2 сьогодні=today>tonight | V2 прийшла=come+PAST>arrive | C2 першою=first .
      clauses: 2=main
    story.3:
      say: S ваша=your:ваш дружба=friendship | C тим=all-the-more:тим цінніша=precious:цінний+COMPARATIVE , | L2 що=that-clause>because | S2 я=i | V2 приїхала=arrive+PAST>come | P2 сюди=here:сюди | C2 чужою=stranger:чужий .
    story.4:
      say: M за=by:за мовчазною=tacit згодою=agreement:згода | S ніхто=nobody | V не=not згадав=mention+PAST , | L2 що=that-clause | S2 Лео=leo | V2 перевів=set-clock+PAST | O2 її=her годинник=watch-noun | M2 на=by:на годину=hour вперед=ahead .
      clauses: 2=O
    story.5:
      say: L2 хай=let:хай>may | S2 ви=you:ви | T2 й=EMPHASIS не=not завжди=always | C2 пунктуальні=punctual , | X2 люба=dear Міє=mia+VOCATIVE , | L@correlative-opens-main(але) але=but | O на=on вас=you:ви | T завжди=always | V варто=should>worth було=be+PAST | Vb чекати=wait>wait-noun .
  questions:
    - Що святкувала Мія? | Десять років у місті. | День народження. | Відкриття нової студії.
    - Чому вона прийшла першою? | Лео перевів її годинник. | Вона взяла таксі. | Інші заблукали.
