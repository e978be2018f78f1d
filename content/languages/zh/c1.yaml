emphasis:
  title: 强调
  patterns:
    singling-out:
      name: 突出某个人或事物
      shape:
        - 是 S V O
        - 正是 S V O
        - S 是 P V 的
      notes: single-out-with(是) particle-before-focus(是) fixed-pair(是,的)
    leading-up:
      name: 先铺垫，再点出重点
      shape: S V 的 是 C
      notes: lead-up-with(的) action-as-noun-with(的) focus-last
  sentences:
    singling-out.1:
      say: X@particle-before-focus(是) 是=be+FOCUS@single-out-with(是) | S 妮娜=nina | P 在=at 老=old 桥=bridge 附近=near | V 发现=discover>find 了=PERFECTIVE | O [ 那块=that+CLASSIFIER ] 化石=fossil 。
      also: P ， X S V O
      not: 是 妮娜 > 它 是 妮娜 @word-not-needed(它) / 是 妮娜 谁 @word-not-needed(谁) / 在 妮娜 @single-out-with(是)
    singling-out.2:
      say: X@particle-before-focus(正是) 正是=precisely+be@single-out-with(正是) | S 这个=this+CLASSIFIER 设计=design 的=POSSESSIVE 简约=simplicity | V 使=make:使+CAUSATIVE | O 它=it | C 如此=so-degree:如此 美丽=beautiful:美丽 。
      also:
        - 正是它的简约使这个设计如此美丽
        - 正是这个简约的设计使它如此美丽
        - 正是简约使这个设计如此美丽
        - 使这个设计如此美丽的正是简约
        - 正是设计的简约使它如此美丽
      not: 使 它 如此 美丽 > 做 它 如此 美丽 @word-for-this-sense(使,做) / 使 如此 美丽 它 @complement-after-object / 哪个 使 它 如此 美丽 @word-not-needed(哪个)
    singling-out.3:
      say: S2 [ 我=i ] | V2 想=want:想 关掉=close:关掉 | O2 工作室=studio | L2 的时候=when-link ， | X@particle-before-focus(是) 是=be+FOCUS@single-out-with(是) | S 您=you:您+POLITE | V 安慰=reassure 了=PERFECTIVE | O 我=i 。
    singling-out.4:
      say: S 我们=we | T 第一次=first-time | V 合作=collaborate | O 大型=large 项目=project ， | Vb 是=be+FOCUS@single-out-with(是) | P@focus-last 在=in:在 东京=tokyo 。
      also:
        - (S Vb P / Vb P ， S) T V O
        - S T O V ， Vb P
    singling-out.5:
      say: V2 得罪=offend | O2 同事=colleague | L2 的=NOMINALIZER | V 是=be+FOCUS@single-out-with(是) | C 他的=his 挖苦=sarcasm ， | Cb 而不是=not+be [ 他的=his ] 批评=criticism 。
      clauses: 2=S
      also:
        - V C ， Cb V2 O2 L2
        - V C V2 O2 L2 ， Cb
        - 是他的挖苦在得罪同事，而不是他的批评
        - 是他的挖苦，而不是他的批评在得罪同事
        - 是他的挖苦得罪同事，而不是他的批评
        - 是他的挖苦，而不是他的批评得罪同事
      not: 同事 的 是 > 同事 地 是 @word-for-this-sense(的,地) / 同事 是 的 @word-before-word(的,是) / 同事 的 在 @single-out-with(是)
    leading-up.1:
      say: S2 我=i | V2 需要=need | L2 的=NOMINALIZER>what@lead-up-with(的) | V 是=be | C [ 一个=one+CLASSIFIER ] 通风=ventilation 良好=good:良好 的=ATTRIBUTIVE 宽敞=spacious 房间=room 。
      clauses: 2=S
      also:
        - C V S2 V2 L2
        - 我需要的是一个宽敞、通风良好的房间
        - 我需要的是一个通风良好、宽敞的房间
        - 我需要的是通风良好的一个宽敞房间
        - 我需要一个通风良好的宽敞房间
        - 我需要一个宽敞的、通风良好的房间
      not: 我 需要 的 是 > 什么 我 需要 是 @lead-up-with(的) / 我 需要 是 的 @word-before-word(的,是) / 我 需要 地 是 @word-for-this-sense(的,地)
    leading-up.2:
      say: S2 我们=we | V2 最=most 佩服=admire | O2 妮娜=nina | L2 的=NOMINALIZER>what@lead-up-with(的) ， | V 是=be | C 她=she>her [ 在=in:在 ] 困难=difficult 时期=times-period 的=ATTRIBUTIVE 韧性=resilience 。
      clauses: 2=S
      also:
        - 我们最佩服的是妮娜在困难时期的韧性
        - 妮娜在困难时期的韧性是我们最佩服的
        - 我们最佩服妮娜在困难时期的韧性
        - 妮娜我们最佩服的是她在困难时期的韧性
    leading-up.3:
      say: V2 让=let+CAUSATIVE>worry-someone | O2 研究人员=researcher | V2b 担心=worry>worry-someone | L2 的=NOMINALIZER>what@lead-up-with(的) | V 是=be | C [ 我们=we>our ] 河流=river:河流 [ 中=in:中 ] 生物多样性=biodiversity [ 的=POSSESSIVE ] 丧失=loss 。
      clauses: 2=S
      also:
        - 研究人员担心的是我们河流中生物多样性的丧失
        - C V V2 O2 V2b L2
        - 让研究人员担心的是我们河流中的生物多样性丧失
        - 研究人员担心的是我们河流中的生物多样性丧失
        - 研究人员担心我们河流中生物多样性的丧失
      not: 担心 的 是 > 担心 是 的 @word-before-word(的,是) / 担心 什么 是 @lead-up-with(的) / 担心 得{de} 是 @word-for-this-sense(的,得)
    leading-up.4:
      say: T2 开完=hold-event:开+finish:完>after 乏味=tedious 的=ATTRIBUTIVE 会议=meeting ， | S2 我=i | V2 唯一=only-adj>all 想=want:想 做=do | L2 的=NOMINALIZER@lead-up-with(的) | V [ 就=EMPHASIS ] 是=be | C 散步=walk-noun 提神=refreshing 。
      clauses: 2=S
      also:
        - S2 T2 V2 L2 V C
        - T2 ， C V S2 V2 L2
        - 开完乏味的会议，我唯一想的就是散步提神
    leading-up.5:
      say: S2 您=you:您+POLITE | T2 首先=first-adv | V2 应该=should 做=do | L2 的=NOMINALIZER>what@lead-up-with(的) | V 是=be | V3 拔掉=unplug:拔掉 | O3 厨房=kitchen [ 里=in:里 ] 所有=all>every 电器=appliance [ 的=POSSESSIVE ] 插头=unplug+PART 。
      clauses: 2=S 3=C
      also:
        - T2 S2 V2 L2 V V3 O3
        - 您应该首先做的是拔掉厨房里所有电器的插头
        - 您首先应该做的是拔掉厨房里的所有电器插头
        - 您应该做的是首先拔掉厨房里所有电器的插头
        - 您首先应该做的是拔掉所有厨房电器的插头
        - 首先您应该做的是拔掉厨房里的所有电器插头
        - 您首先应该拔掉厨房里所有电器的插头
        - V3 O3 V S2 T2 V2 L2
      not: 做 的 是 > 做 是 的 @word-before-word(的,是) / 做 什么 是 @lead-up-with(的) / 做 地 是 @word-for-this-sense(的,地)
    story.1:
      say: T 每天=every+day 早上=morning ， | S 席尔瓦先生=mr-silva | V 都=all:都 会=HABITUAL 发现=discover | P2 花园=garden 里=in:里 | V2@verb-before-new-subject 又=again:又>other 少=lack:少>disappear 了=PERFECTIVE | S2@new-subject-last 一棵=one+CLASSIFIER 幼苗=seedling 。
      clauses: 2=O
    story.2:
      say: S 我=i | V 敢肯定=certain:肯定 ， | X2@particle-before-focus(就是) 就是=be:就是+FOCUS | S2 您的=your:您的+POLITE 狗=dog | V2 在=PROGRESSIVE 糟蹋=destroy:糟蹋 | O2 我的=my 蔬菜=vegetable 。
      clauses: 2=O
    story.3:
      say: S 汤姆=tom | M 不情愿=reluctantly 地=ADVERBIAL | V 答应=agree-consent:答应 | Mb@detail-between-verbs 陪=with:陪 他=he | P@detail-between-verbs 在=at 冷飕飕=chilly 的=ATTRIBUTIVE 花园=garden 里=in:里 | Vb 守=watch:守 | T 一夜=one+night:夜 。
    story.4:
      say: T2 半夜=midnight ， | S2 他们=they | V2 看见=see | L2 的=NOMINALIZER>what | V 竟=unexpected:竟 是=be | C 一支=one+CLASSIFIER 朝=toward 生菜=lettuce 行进=march-verb 的=RELATIVE 蜗牛=snail 大军=army:大军 。
      clauses: 2=S
    story.5:
      say: T 第二天=next+day ， | S 狗=dog | V 得到=receive:得到 了=PERFECTIVE | O 正式=formal 的=ATTRIBUTIVE 道歉=apology 和=and 一根=one+CLASSIFIER 巨大=enormous 的=ATTRIBUTIVE 骨头=bone 。
  questions:
    - 是什么在糟蹋蔬菜？ | 蜗牛。 | 鸽子。 | 汤姆的狗。
    - 除了道歉，狗还得到了什么？ | 一根骨头。 | 一个球。 | 一条毯子。

whatever-happens:
  title: 无论如何
  patterns:
    no-matter-how:
      name: 说程度再高也不影响结果
      shape:
        - 无论 S 多么 C ， S 都 V
        - 不管 S 怎么 V ， S 也 V
      notes: no-matter-with(无论) fixed-pair(无论,都) sums-up-before-verb(都)
    covering-every-case:
      name: 涵盖所有情况
      shape:
        - 无论 V 什么 ， S 都 V
        - 不管 S V 不 V ， S 都 V
      notes: no-matter-with(无论) whether-or-not-with(不管) sums-up-before-verb(都)
  sentences:
    no-matter-how.1:
      say: L2 无论=no-matter@no-matter-with(无论) | C2@no-verb-be 多么=how:多么 累=tired ， | S 萨拉=sara | M@coverb-before-verb(对) 对=to:对>with 病人=patient | X 都=all:都>always@sums-up-before-verb(都) | C [ 很=very ] 有分寸=tactful 。
      also:
        - (S L2) C2 ， (M X) C
        - L2 C2 ， S X M C
        - 无论多么累，萨拉对病人都非常有分寸
        - 无论萨拉多么累，对病人都非常有分寸
        - 萨拉无论多么累，对病人都非常有分寸
        - 无论多么累，萨拉都对病人非常有分寸
        - 无论萨拉多么累，都对病人非常有分寸
        - 萨拉无论多么累，都对病人非常有分寸
      not: 多么 累 > 很 累 / 非常 累 @fixed-pair(无论,多么) / 累 多么 @word-before-word(多么,累)
    no-matter-how.2:
      say: L2 不管=no-matter:不管@no-matter-with(不管) | S2 你=you | M2 怎么=how | V2 奉承=flatter | O2 [ 我=i ] ， | S 我=i | X 都=all:都@sums-up-before-verb(都) | V 不会=not+FUTURE | O@object-between-verbs 把=OBJECT 车=car | Vb 借给=lend | R 你=you 。
      also:
        - S2 L2 M2 V2 O2 ， S X V O Vb R
        - 我不会把车借给你，不管你怎么奉承我
        - 不管你怎么奉承我，我都不会借给你车
        - 不管你怎么奉承我，车我都不会借给你
        - S L2 S2 M2 V2 O2 ， X V O Vb R
        - 不管怎么奉承我，我都不会把车借给你
      not: 怎么 奉承 > 很 奉承 @fixed-pair(不管,怎么) / 奉承 怎么 @manner-before-verb / 什么 奉承 @word-for-this-sense(怎么,什么)
    no-matter-how.3:
      say: L2 不管=no-matter:不管@no-matter-with(不管) | S2 [ 我们=we ] | V2 打扫=clean-verb:打扫 | T2@duration-after-verb 多少=how-many>how 次=time-occasion>often | O2 阳台=balcony ， | S 鸽子=pigeon | T 总是=always | V [ 会=HABITUAL ] 回来=return 。
      also:
        - (L2 S2) V2 (T2 O2) ， S T V
        - S T V ， L2 S2 V2 (T2 O2)
        - L2 (S2 O2) V2 T2 ， S T V
    no-matter-how.4:
      say: L2 无论=no-matter@no-matter-with(无论) | S2 传闻=rumor | V2 听起来=sound-verb | C2@complement-after-verb 多么=how:多么 可信=plausible ， | S 记者=journalist | X 都=all:都@sums-up-before-verb(都) | V 必须=must 核实=check:核实 。
      also:
        - S2 L2 V2 C2 ， S X V
        - L2 V2 C2 ， S X V S2
        - 记者必须核实传闻，无论听起来多么可信
        - S L2 S2 V2 C2 ， X V
      not: 记者 都 必须 > 都 记者 必须 @sums-up-before-verb(都) / 记者 就 必须 / 记者 才 必须 @fixed-pair(无论,都)
    no-matter-how.5:
      say: L2 无论=no-matter@no-matter-with(无论) | S2 任务=task | V2 看起来=look-seem>seem | C2@complement-after-verb 多么=how:多么 艰巨=daunting ， | S 这些=this+PLURAL 女性=woman:女性 | X 都=all:都@sums-up-before-verb(都) | V 会=FUTURE 完成=finish 。
      also:
        - S2 L2 V2 C2 ， S X V
        - L2 V2 C2 ， S X V S2
        - S L2 S2 V2 C2 ， X V
    covering-every-case.1:
      say: L2 无论=no-matter>whatever@no-matter-with(无论) | P2 工作=work-noun 上=on:上>at | V2 发生=happen | O2@existing-thing-after-verb 什么=what>whatever ， | S 你=you | X 都=all:都@sums-up-before-verb(都) | V 可以=can:可以 | T@detail-between-verbs [ 随时=always:随时 ] | R@detail-between-verbs 向=to:向 我=i | Vb 倾诉=confide 。
      also:
        - (L2 P2) V2 O2 ， S (X V T / T X V) R Vb
        - 你可以随时向我倾诉，无论工作上发生什么
        - 你随时都可以向我倾诉，无论工作上发生什么
        - (L2 S P2) V2 O2 ， (X V T / T X V) R Vb
      not: 你 都 可以 > 都 你 可以 @sums-up-before-verb(都) / 你 就 可以 / 你 才 可以 @fixed-pair(无论,都)
    covering-every-case.2:
      say: L2 不管=no-matter:不管>whoever@no-matter-with(不管) | S2 [ 是=be ] 谁=who>whoever | V2 设计=design-verb 了=PERFECTIVE | O2 这个=this+CLASSIFIER 精巧的=ingenious+ATTRIBUTIVE 装置=mechanism ， | S [ 他=he ] | X 一定=must-deduction | M 很=very>much | V 懂=know:懂 | O 钟表=clock 。
    covering-every-case.3:
      say: L2 不管=no-matter:不管>whether@whether-or-not-with(不管) | V2 喜不喜欢=like+not@question-by-alternatives(喜不喜欢) | O2 [ 这个=this+CLASSIFIER ] 结果=result ， | S 我们=we | X 都=all:都@sums-up-before-verb(都) | V 必须=must 付=pay | O 账单=invoice 。
      also:
        - (L2 S) V2 O2 ， X V O
        - L2 O2 (S V2) ， X V O
        - L2 V2 O2 ， O S X V
        - 我们必须付账单，不管喜不喜欢这个结果
        - (L2 S) V2 O2 ， O X V
      not: 喜不喜欢 > 喜欢 / 喜欢 吗 / 如果 喜欢 @question-by-alternatives(喜不喜欢)
    covering-every-case.4:
      say: S 米娅=mia | L2 无论=no-matter>wherever@no-matter-with(无论) | V2 去=go | P2 哪里=where>wherever ， | X 都=all:都@sums-up-before-verb(都) | V 带着=take:带+DURATIVE | O 速写本=sketchbook 和=and 几支=a-few+CLASSIFIER 铅笔=pencil 。
      also:
        - L2 (S V2 P2 ， / V2 P2 ， S) X V O
        - 米娅无论去哪里，都带着几支铅笔和速写本
        - 无论米娅去哪里，都带着几支铅笔和速写本
        - 无论去哪里，米娅都带着几支铅笔和速写本
        - 米娅无论去了哪里，都带着速写本和几支铅笔
        - 无论米娅去了哪里，都带着速写本和几支铅笔
        - 无论去了哪里，米娅都带着速写本和几支铅笔
      not: 去 哪里 > 哪里 去 了 @place-after-verb / 去 那里 @word-for-this-sense(哪里,那里) / 去 哪里 吗 @word-not-needed(吗)
    covering-every-case.5:
      say: L2 无论=no-matter>whichever@no-matter-with(无论) | V2 选=choose | O2 哪个=which+CLASSIFIER>whichever 行程=itinerary ， | S 您=you:您+POLITE | X 都=all:都@sums-up-before-verb(都) [ 会=FUTURE ] | P 在=at 半岛=peninsula [ 上=on:上 ] | V 住=live>spend-time | T 两晚=two+night:晚 。
      also:
        - (L2 S) V2 O2 ， X P V T
        - L2 V2 O2 ， S X V P T
        - (L2 S) V2 O2 ， X V P T
    story.1:
      say: S 奥马尔=omar | V 答应=promise | R 女儿=daughter ， | L3 无论=no-matter>whatever | V3 发生=happen | O3@existing-thing-after-verb 什么=what>whatever ， | S2 他=he | X2 都=all:都 会=FUTURE | P2 在=at 她的=her 聚会=party 上=on:上 | V2 弹=play-music:弹 | O2 吉他=guitar 。
      clauses: 2=O 3=under-2
    story.2:
      say: T 到=arrive 了=PERFECTIVE 那天=that+day ， | L2 不管=no-matter:不管 | M2 怎么=how | V2 找=search:找 ， | S 他=he | X 都=all:都 | V 找不到=can+not+find | O 吉他=guitar 。
    story.3:
      say: L2 不管=no-matter:不管>whether | S2 你=you | V2 有没有=have+not | O2 乐器=instrument ， | S 十个=ten+CLASSIFIER 孩子=child | X 都=all:都 | V 等=wait>expect 着=DURATIVE 听=listen | O 音乐会=concert | Xb@particle-last(呢) 呢=PARTICLE 。
    story.4:
      say: S 他=he | O 把=OBJECT 锅=pot 和=and 木勺=wooden+spoon | V 分=hand-out:分 给=to:给 大家=everyone ， | S2 这场=this+CLASSIFIER 即兴=spontaneous 音乐会=concert | V2 获得=get:获得>be 了=PERFECTIVE | O2 惊人=phenomenal 的=ATTRIBUTIVE 成功=success 。
      clauses: 2=main
    story.5:
      say: S 这=this>that | V 可=EMPHASIS 是=be | P2 从=from>out 你的=your 锅=pot 里=in:里 | V2 出来=come:出来 | L2 的=RELATIVE | C 最=most 好=good 的=ATTRIBUTIVE 东西=thing | X@particle-last(了) 了=EMPHASIS 。
      clauses: 2=in-C
  questions:
    - 奥马尔遇到了什么问题？ | 他的吉他不见了。 | 他的手受伤了。 | 他把歌忘了。
    - 孩子们用锅做了什么？ | 演奏音乐。 | 煮汤。 | 搭了一座塔。

hindsight:
  title: 事后回想
  patterns:
    another-present:
      name: 设想过去不同，今天会怎样
      shape: 要是 S 当初 V ， S 现在 就 V 了
      notes: mixed-condition unreal-past-with(要是) time-from-context
    deducing-the-past:
      name: 推断发生过什么
      shape:
        - S 一定 是 V 了
        - S 可能 V 了
        - S 不可能 V
      notes: past-deduction-with(一定) possibility-with(可能)
  sentences:
    another-present.1:
      say: L2 要是=if:要是@mixed-condition | S2 我=i | T2 昨晚=last-night | R2 给=to:给 手机=phone:手机 | V2 充了电=charge-battery+PERFECTIVE ， | S [ 我们=we ] | T 现在=now | L 就=then:就 | V 不{bú}=not 会=CONDITIONAL 迷路=lost | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - (L2 S2 T2) R2 V2 ， (S T) L V X
        - 要是昨晚给我手机充了电，我们现在就不会迷路了
        - 要是我手机昨晚充了电，我们现在就不会迷路了
        - 要是昨晚给手机充了电，我们现在就不会迷路了
      not: 就 不{bú} 会 > 就 没 会 @negation-with(不) / 不{bú} 会 就 @word-before-word(就,不) / 但是 不{bú} 会 @fixed-pair(要是,就)
    another-present.2:
      say: L2 要是=if:要是@mixed-condition | S2 [ 你=you ] | V2 穿=wear:穿 [ 了=PERFECTIVE ] | O2 更=more 好=good 的=ATTRIBUTIVE 鞋=shoe ， | T 现在=now | L 就=then:就 | V 不{bú}=not 会=CONDITIONAL 起=appear:起>have | O 水泡=blister | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - S2 L2 V2 O2 ， T L V O X
        - L2 V2 O2 ， (S2 T) L V O X
        - 要是你穿的鞋更好，现在就不会起水泡了
    another-present.3:
      say: L2 要是=if:要是@mixed-condition | T2 [ 当初=at-that-time:当初 ] | V2 做满=do+full>finish [ 了=PERFECTIVE ] | O2 学徒期=apprenticeship ， | S 他=he | T 如今=now:如今>today | L 就=then:就 | V 是=be | C 木匠=carpenter | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - (L2 S T2) V2 O2 ， T L V C X
        - (L2 T2) V2 O2 ， (S T) L V C X
      not: 他 如今 就 是 > 就 他 如今 是 @linker-after-subject / 他 如今 是 就 @linker-before-verb / 但是 他 如今 是 @fixed-pair(要是,就)
    another-present.4:
      say: L2 要是=if:要是@mixed-condition | S2 他们=they | T2 [ 当初=at-that-time:当初 ] | V2 没=not:没 挥霍=squander | O2 遗产=inheritance ， | T 现在=now | L [ 就=then:就 ] | Tb 还=still | V 拥有=own-verb | O [ 那片=that+CLASSIFIER ] 果园=orchard 。
      also:
        - (L2 S2 T2) V2 O2 ， T L Tb V O
        - (L2 T2) V2 O2 ， (S2 T) L Tb V O
      not: 没 挥霍 > 别 挥霍 / 无 挥霍 @past-negation-with(没) / 挥霍 没 @negation-before-verb
    another-present.5:
      say: L2 要是=if:要是@mixed-condition | S2 父母=parent | T2 [ 当初=at-that-time:当初 ] | V2 没=not:没 牺牲=sacrifice-verb | O2 那么=so-degree:那么 多=much ， | S 萨拉=sara | T 今天=today | V [ 还=still ] 会=CONDITIONAL 是=be | C 医生=doctor | X 吗=QUESTION ？
      also:
        - (L2 S2 T2) V2 O2 ， (S T) V C X
        - 要是萨拉父母当初没牺牲那么多，今天还会是医生吗
    deducing-the-past.1:
      say: X@comment-first 一定=must-deduction@past-deduction-with(一定) [ 是=be ] | S 有人=someone | V 吃=eat 了=PERFECTIVE | O 蛋糕=cake ， | L2 [ 因为=because ] | P2 到处=everywhere | V2 [ 都=all:都 ] 是=be>exist | O2@existing-thing-after-verb 碎屑=crumb 。
      also:
        - 有人一定是吃了蛋糕，因为到处都是碎屑
        - 一定是有人吃蛋糕了，因为到处都是碎屑
        - O X S V ， L2 P2 V2 O2
        - L2 P2 V2 O2 ， (X-S-V O)
      not: 一定 是 有人 吃 了 > 必须 有人 吃 了 @word-for-this-sense(一定,必须) / 有人 吃 了 一定 @adverb-before-verb / 一定 了 有人 吃 @marker-after-verb(了)
    deducing-the-past.2:
      say: S 你的=your 护照=passport | X@adverb-before-verb 不可能=impossible>can+not@past-deduction-with(不可能) | V 过期=expire ， | L2 [ 因为=because ] | S2 [ 你=you ] | T2 去年=last-previous+year | V2 才=only:才 换=swap>renew 过=EXPERIENTIAL 。
      also:
        - S X V ， L2 T2 S2 V2
        - L2 (S2 T2) V2 ， S X V
        - 你的护照不可能过期了，因为你去年才换过
        - 你的护照不可能过期了，因为去年你才换过
        - 你的护照不可能过期，因为你去年才换了
        - 因为你去年才换过，你的护照不可能过期了
      not: 不可能 过期 > 过期 不可能 了 @adverb-before-verb / 没 能 过期 / 别 能 过期 @past-deduction-with(不可能)
    deducing-the-past.3:
      say: S 我=i | X 可能=may@possibility-with(可能) | V2 [ 在=at ] 整理=tidy-verb | O2 办公室=office | L2 的时候=while:的时候 | O 把=OBJECT 收据=receipt | V 放错=misplace 了=PERFECTIVE [ 地方=place ] 。
      also:
        - (S X V2-O2-L2) O V
        - 我可能在整理办公室的时候把收据放错地方了
        - 我可能在整理办公室的时候放错了收据
        - 在整理办公室的时候，我可能把收据放错地方了
        - 我在整理办公室的时候可能把收据放错地方了
    deducing-the-past.4:
      say: S 暖气片=radiator | V 是=be | C 凉=cold:凉 的=NOMINALIZER ， | L2 [ 所以=so ] | S2 暖气=heating | X2 一定=must-deduction@past-deduction-with(一定) 是=be | T2 夜里=night:夜里 | V2 停=stop 了=PERFECTIVE 。
      clauses: 2=main
      also:
        - S V C ， L2 (S2 X2 T2) V2
        - 暖气片是凉的，所以暖气一定夜里停了
        - 暖气片是凉的，所以暖气夜里一定停了
        - 暖气片是凉的，所以夜里暖气一定停了
        - 暖气片是凉的，所以暖气一定是夜里停过
        - 暖气片是凉的，所以暖气夜里一定停过
        - 暖气片凉了，所以暖气一定是夜里停的
      not: 一定 是 夜里 停 了 > 必须 夜里 停 过 @word-for-this-sense(一定,必须) / 一定 是 停 了 夜里 @time-before-verb / 夜里 停 一定 了 @adverb-before-verb
    deducing-the-past.5:
      say: S 登山者=mountaineer | X 可能=may@possibility-with(可能) | M 因为=because-of 地形=terrain 险峻=difficult:险峻 | V [ 而=LINKER ] 折返=turn-back 了=PERFECTIVE 。
      also:
        - X S M V
        - 可能因为地形险峻，登山者折返了
        - 因为地形险峻，登山者可能折返了
        - 登山者因为地形险峻，可能折返了
        - 登山者可能因为险峻地形而折返了
        - 可能登山者因为险峻地形而折返了
        - 因为险峻地形，登山者可能折返了
        - 可能因为险峻地形，登山者折返了
        - 登山者可能因为地形险峻而折返
        - 登山者可能因为险峻地形而折返
    story.1:
      say: S 米娅=mia | P 在=at 工作室=studio 门口=entrance:门口>door | V 发现=discover>find 了=PERFECTIVE | O 一束=one+bouquet 紫罗兰=violet ， | L2 但是=but | V2 没有=not+exist | O2 字条=note 。
      clauses: 2=main
    story.2:
      say: X@comment-first 一定=must-deduction 是=be | S 哪位=some+CLASSIFIER 腼腆=timid 的=ATTRIBUTIVE 爱慕者=admirer | O 把=OBJECT 花=flower>they | V 留=leave-behind:留 | R 给=for:给 你=you ， | L2 然后=then>and | V2 跑掉=run-away 了=PERFECTIVE 。
      clauses: 2=main
    story.3:
      say: L2 要是=if:要是 | S2 我=i | T2 按时=on-time | V2 来=come 上班=work:上班>work-noun ， | T 现在=now | L 就=then:就 | V 知道=know | O 是=be 谁=who | X 了=CHANGE_OF_STATE 。
    story.4:
      say: S 她们=they:她们+FEMININE | V 猜=speculate 了=PERFECTIVE | T 一整天=all+day ， | L2 直到=until | S2 奥马尔=omar | V2 冲进来=rush-in | V2b@verbs-in-time-order 找=look-for | O2 他=he>his 给=for:给 萨拉=sara 买=buy 的=RELATIVE 礼物=gift 。
    story.5:
      say: S 我=i | X 一定=must-deduction 是=be | V2 系=tie | O2 鞋带=shoelace | L2 的时候=while:的时候 | O 把=OBJECT 花=flower | V 忘=forget>leave-behind | P@destination-after-verb 在=at 这里=here | Xb 了=PERFECTIVE ！
  questions:
    - 那束花其实是送给谁的？ | 萨拉。 | 米娅。 | 妮娜。
    - 奥马尔大概是为了什么才把花放下的？ | 为了系鞋带。 | 为了接电话。 | 为了找钥匙。

saying-it-briefly:
  title: 简洁表达
  patterns:
    act-after-act:
      name: 简洁地连接前后两个动作
      shape:
        - V 完 O ， S V
        - V O 后 ， S V
      notes: shared-subject after-with(后) clause-before-main
    accompanying-circumstance:
      name: 补充同时发生的事
      shape:
        - S V 着 O V
        - S 一边 V ， 一边 V
      notes: accompanying-with(着) accompanying-with(一边) no-linker-needed
  sentences:
    act-after-act.1:
      say: M2 逐页=every+page | V2 审阅=scrutinize 完=finish:完+RESULTATIVE@after-with(完) | O2 合同=contract ， | S 诺瓦克女士=ms-novak | T 终于=finally | V 签了字=sign+PERFECTIVE 。
      also:
        - S M2 V2 O2 ， T V
        - O2 M2 V2 ， S T V
      not: 审阅 完 合同 > 完 审阅 合同 / 审阅 合同 完 @result-after-verb / 有 审阅 着 合同 @after-with(完)
      notes: shared-subject
    act-after-act.2:
      say: S2 我=i | P2 在=in:在 加拿大=canada | V2 长大=grow-up ， | V 习惯=accustomed [ 了=PERFECTIVE ] | O 漫长=long:漫长 寒冷=cold:寒冷 的=ATTRIBUTIVE 冬天=winter 。
      also:
        - P2 V2 ， S2 V O
        - 我在加拿大长大，习惯了寒冷漫长的冬天
        - 在加拿大长大，我习惯了寒冷漫长的冬天
        - 我在加拿大长大，习惯了漫长的寒冷冬天
        - 我在加拿大长大，习惯了寒冷的漫长冬天
        - 在加拿大长大，我习惯了漫长的寒冷冬天
        - 在加拿大长大，我习惯了寒冷的漫长冬天
      notes: no-linker-needed
    act-after-act.3:
      say: V2 装修=renovate 完=finish:完+RESULTATIVE@after-with(完) | O2 厨房=kitchen ， | S 我们=we | L [ 就=then:就 ] | V 没有=not+have | O 钱=money | Vb 买=buy>for | Ob 新=new 家具=furniture | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - S (V2 O2) ， L V O Vb Ob X
        - O2 V2 ， S L V O Vb Ob X
      not: 装修 完 厨房 > 完 装修 厨房 / 装修 厨房 完 @result-after-verb / 被 装修 完 厨房 @word-not-needed(被)
      notes: shared-subject
    act-after-act.4:
      say: V2 采集=collect:采集 了=PERFECTIVE | O2 足够=enough:足够 [ 的=ATTRIBUTIVE ] 标本=specimen | L2 后=after:后@after-with(后) ， | S 研究人员=researcher | V 回到=return:回+RESULTATIVE [ 了=PERFECTIVE ] | P@destination-after-verb 实验室=laboratory 。
      also:
        - S V2 O2 L2 V P
        - 采集足够的标本后，研究人员回到了实验室
        - 研究人员采集足够的标本后回到了实验室
        - 采集了足够的标本，研究人员回到了实验室
        - 研究人员采集了足够的标本，回到了实验室
        - 采集了足够的标本后，研究人员回到实验室了
        - 研究人员采集了足够的标本后回到实验室了
      not: 采集 了 足够 的 标本 后 > 后 采集 了 足够 的 标本 / 采集 了 后 足够 的 标本 @linker-last / 采集 了 足够 的 标本 后面 @word-for-this-sense(后,后面)
      notes: shared-subject
    act-after-act.5:
      say: V2 被=PASSIVE 骗=cheat-swindle [ 过=EXPERIENTIAL ] | T2 一次=once | L2 [ 后=after:后@after-with(后) ] ， | S 汤姆=tom | T 现在=now | M@coverb-before-verb(对) 对=to:对>of 异常=unusually 便宜=cheap 的=ATTRIBUTIVE 报价=offer-noun:报价 | C 很=very 警惕=wary 。
      also:
        - S V2 T2 L2 ， T M C
        - V2 T2 L2 ， T S M C
        - 被骗过一次后，汤姆现在很警惕异常便宜的报价
        - 汤姆被骗过一次后，现在很警惕异常便宜的报价
      notes: shared-subject
    accompanying-circumstance.1:
      say: S 利奥=leo | M2 [ 一手=one+hand ] | V2 攥=clutch 着=DURATIVE@accompanying-with(着) | O2 车票=ticket:车票 ， | P 沿着=along 站台=platform | V 奔跑=run:奔跑 。
      also:
        - S P V ， M2 V2 O2
        - M2 V2 O2 ， S P V
        - S P M2 V2 O2 V
        - 利奥一手攥着车票，正在沿着站台奔跑
        - 利奥正在沿着站台奔跑，一手攥着车票
      not: 攥 着 车票 > 着 攥 车票 / 攥 车票 着 @marker-after-verb(着) / 攥 正在 车票 @accompanying-with(着)
    accompanying-circumstance.2:
      say: S 我们=we | V 等=wait 着=DURATIVE@accompanying-with(着) | O 末班车=last+bus ， | S2 手指=finger | V2 冻=cold:冻>cold-noun 得{de}=LINKER | C2 发麻=numb 。
      clauses: 2=main
      also:
        - S S2 V2 C2 ， V O
        - 我们等末班车，手指冻得发麻
        - S V O ， V2 S2 C2
        - 我们等末班车，冻得手指发麻
      notes: no-linker-needed
    accompanying-circumstance.3:
      say: S 两位=two+CLASSIFIER 年迈=elderly 的=ATTRIBUTIVE 朋友=friend | V 坐=sit | P@destination-after-verb 在=at 花园=garden 里=in:里 ， | V2 追忆=reminisce 着=DURATIVE@accompanying-with(着) | O2 青春=youth 。
      clauses: 2=main
      also:
        - 两位年迈的朋友在花园里坐着追忆青春
        - 两位年迈的朋友坐在花园里追忆青春
        - 年迈的两位朋友坐在花园里，追忆着青春
      not: 追忆 着 青春 > 着 追忆 青春 / 追忆 青春 着 @marker-after-verb(着) / 追忆 着 关于 青春 @verb-takes-direct-object(追忆)
    accompanying-circumstance.4:
      say: P2 窗外=window+outside-of | S2 汽车=car:汽车 | V2 按着喇叭=honk+DURATIVE@accompanying-with(着) ， | S 我=i | V 没法=can+not 专心=concentrate | Vb 工作=work>work-noun 。
      also: S V Vb ， P2 S2 V2
      notes: no-linker-needed
    accompanying-circumstance.5:
      say: S 乘客们=passenger+PLURAL | L2@linker-first 一边=while:一边@accompanying-with(一边) | V2 抱怨=grumble:抱怨 | O2 长时间=long+time [ 的=ATTRIBUTIVE ] 延误=delay ， | L 一边=while:一边 | V 走下=walk:走+down:下>leave | O 闷热=stuffy 的=ATTRIBUTIVE 火车=train 。
      also:
        - S L V O ， L2 V2 O2
        - 乘客们走下闷热的火车，一边抱怨长时间的延误
      not: 一边 走下 > 和 走下 / 旁边 走下 @fixed-pair(一边,一边) / 走下 一边 @linker-before-verb
    story.1:
      say: T2 夜里=night:夜里 | S2 餐厅=restaurant | V2 打烊=closed:打烊 | L2 后=after:后 ， | S 汤姆=tom | V 听见=hear | P3 箱子=box:箱子 中间=among:中间 | V3 有=exist | O3 东西=thing>something | V3b 沙沙作响=rustle 。
      clauses: 3=O
    story.2:
      say: S 他=he | S2 心=heart | V2 怦怦直跳=pound-beat ， | P3 手=hand 里=in:里 | V3 握=hold:握 着=DURATIVE | O3 煎锅=frying-pan ， | M 蹑手蹑脚=creep 地=ADVERBIAL | P 朝=toward 响声=noise | V 走去=walk:走+DIRECTIONAL>creep 。
    story.3:
      say: S2 他=he | V2 发现=discover>find | L2 的=NOMINALIZER | V 不{bú}=not>instead-of 是=be | C 小偷=thief ， | Cb 而是=but-rather 一只=one+CLASSIFIER 正在=PROGRESSIVE 啃=gnaw 面包=bread 的=RELATIVE 流浪=stray 小猫=kitten 。
      clauses: 2=S
    story.4:
      say: V2 吃=eat 完=finish:完+RESULTATIVE | O2 汤姆=tom 最=most 好=good 的=ATTRIBUTIVE 鱼=fish ， | S 这位=this+CLASSIFIER 小=small 客人=guest | P 在=at 他的=his 帽子=hat 里=in:里 | V 睡着=fall-asleep 了=PERFECTIVE 。
    story.5:
      say: T 如今=now:如今 ， | S 这位=this+CLASSIFIER 小小的=tiny 美食家=gourmet | Tb 每晚=every+evening | V 都=all:都 来=come>there | Vb@verbs-in-time-order 用餐=dine ， | L2 却=but:却>and | T2 从来=ever:从来>never | V2 没=not:没 付=pay 过=EXPERIENTIAL | O2 账=bill:账 。
      clauses: 2=main
  questions:
    - 响声是什么发出来的？ | 一只小猫。 | 一个小偷。 | 一只刺猬。
    - 这位客人在哪里睡着了？ | 在汤姆的帽子里。 | 在箱子里。 | 在煎锅里。

reports:
  title: 报告
  patterns:
    naming-an-action:
      name: 把动作当作事物来说
      shape:
        - … 的 修复 V O
        - 对 … 的 检查 V O
      notes: action-as-noun-with(的) subject-before-verb
      forms:
        - 修复老桥 → 老桥的修复
        - 拆除剧院 → 剧院的拆除
    formal-links:
      name: 用正式的方式衔接
      shape:
        - 鉴于 … ， S V
        - 由于 … ， S V
        - 就 … 而言 ， S C
      notes: formal-link-with(鉴于) formal-link-with(由于) manner-first
  sentences:
    naming-an-action.1:
      say: S 老=old 桥=bridge [ 的=POSSESSIVE@action-as-noun-with(的) ] 修复=restoration | X 至少=at-least | V 需要=need>take-time | T 两=two 年=year 。
      also:
        - S V X T
        - 修复老桥至少需要两年
        - 修复老桥需要至少两年
      not: 老 桥 的 修复 > 老 桥 地 修复 @word-for-this-sense(的,地) / 老 桥 的 修复 了 @word-not-needed(了) / 的 老 桥 修复 @action-as-noun-with(的)
    naming-an-action.2:
      say: S 剧院=theater 的=POSSESSIVE@action-as-noun-with(的) 拆除=demolition | V 引发=provoke [ 了=PERFECTIVE ] | O 当地=local 居民=resident 的=POSSESSIVE 一波=one+wave:波 投诉=complaint 。
      also:
        - 拆除剧院引发了当地居民的一波投诉
        - 剧院的拆除引发了一波当地居民的投诉
        - 拆除剧院引发了一波当地居民的投诉
        - 剧院拆除引发了当地居民的一波投诉
        - 剧院的拆除引发了当地居民一波投诉
        - 剧院的拆除引发了一波当地居民投诉
        - 剧院拆除引发了一波当地居民的投诉
      not: 剧院 的 拆除 > 剧院 地 拆除 @word-for-this-sense(的,地) / 剧院 的 拆除 过 @word-not-needed(过) / 的 剧院 拆除 @action-as-noun-with(的)
    naming-an-action.3:
      say: S [ 对=to:对>of ] 设备=equipment 的=ATTRIBUTIVE@action-as-noun-with(的) 定期=regular 检查=inspection | V [ 能=can ] | M@detail-between-verbs 大幅=substantially | Vb 降低=reduce | O 事故=accident [ 的=POSSESSIVE ] 概率=likelihood 。
      also:
        - 定期检查设备能大幅降低事故的概率
        - 定期的设备检查能大幅降低事故的概率
        - 对设备定期检查能大幅降低事故的概率
    naming-an-action.4:
      say: S 我们=we>our 与=with:与 大学=university 的=ATTRIBUTIVE@action-as-noun-with(的) 合作=collaboration | V 促成=lead-to:促成 了=PERFECTIVE | O [ 一个=one+CLASSIFIER ] 新=new 物种=species 的=POSSESSIVE 发现=discovery 。
      also:
        - 大学与我们的合作促成了一个新物种的发现
        - 我们与大学合作，促成了一个新物种的发现
        - 我们与大学合作，发现了一个新物种
        - 我们与大学合作，发现了一个新的物种
      not: 与 大学 的 合作 > 的 合作 大学 与 @coverb-before-verb(与) / 与 大学 地 合作 @word-for-this-sense(的,地) / 与 大学 的 合作 着 @word-not-needed(着)
    naming-an-action.5:
      say: S 渡轮=ferry [ 的=POSSESSIVE@action-as-noun-with(的) ] 停运=suspension:停运 | V 使=leave-in-state | O 好几个=several+CLASSIFIER>a-few 村庄=village:村庄 | C 完全=completely 与世隔绝=isolated 。
    formal-links.1:
      say: M 鉴于=in-view-of@formal-link-with(鉴于) 结构性=structural 损坏=damage ， | S 图书馆=library | X@marker-before-verb(将) [ 将=FUTURE ] | T 无限期=indefinitely | V 关闭=closed 。
      also: S M X T V
      not: 鉴于 结构性 损坏 > 结构性 损坏 鉴于 / 结构性 鉴于 损坏 @word-before-noun(鉴于) / 在于 结构性 损坏 @formal-link-with(鉴于)
    formal-links.2:
      say: M 关于=with-regard-to@formal-link-with(关于) 您=you:您+POLITE 上周=last-previous+week:周 发来=send:发+DIRECTIONAL 的=RELATIVE 账单=invoice ， | S [ 我=i ] | V 特此=thus:特此 致函=send:致+letter:函>write@literary-form(致函) 。
      also: 关于上周您发来的账单，我特此致函
    formal-links.3:
      say: M 由于=owing-to@formal-link-with(由于) 技术=technical 故障=malfunction ， | S 我们=we | V 不得不=must:不得不 推迟=postpone | O 您的=your:您的+POLITE 预约=appointment 。
      also:
        - S M V O
        - M ， O S V
        - 由于技术故障，您的预约不得不推迟
      not: 由于 技术 故障 > 技术 故障 由于 / 技术 由于 故障 @word-before-noun(由于) / 由 技术 故障 @word-for-this-sense(由于,由)
    formal-links.4:
      say: M 按照=in-accordance-with@formal-link-with(按照) 新=new 规定=rule ， | S 所有=all 申请人=applicant | X [ 都=all:都@sums-up-before-verb(都) ] | V 必须=must | Vb 符合=meet-satisfy | O 相同=same:相同 [ 的=ATTRIBUTIVE ] 标准=criterion 。
      also:
        - (M S) (X V) Vb O
        - 按照新的规定，所有申请人都必须符合相同标准
        - 按照新规定，所有的申请人都必须符合相同标准
    formal-links.5:
      say: M 就=in-terms-of:就@fixed-pair(就,而言) 成本=cost-noun 而言=in-terms-of+PART ， | S 两个=two+CLASSIFIER 方案=option [ 之间=between ] [ 的=ATTRIBUTIVE ] 差别=difference | C 微乎其微=negligible 。
      also:
        - S M C
        - 两个方案之间的成本差别微乎其微
        - 两个方案就成本而言差别微乎其微
      not: 就 成本 而言 > 就 而言 成本 / 而言 成本 就 / 就 成本 而且 @fixed-pair(就,而言)
    story.1:
      say: S 妮娜=nina 的=POSSESSIVE 报告=report | V 表明=show:表明 ， | S2 野生=wild 植被=vegetation 的=POSSESSIVE 清除=removal | M2@coverb-before-verb(对) 对=to:对 镇上=town:镇 的=POSSESSIVE 蜜蜂=bee | C2 有害=detrimental 。
      clauses: 2=O
    story.2:
      say: M 鉴于=in-view-of 这些=this+PLURAL 结果=result ， | S 我=i | V 建议=recommend | Vb 开辟=create:开辟 | O 一片=one+CLASSIFIER 草地=meadow ， | L2 让=let | S2 野花=wildflower | V2 茂盛生长=flourish 。
    story.3:
      say: M 由于=owing-to 经费=money:经费>financial 有限=constraint:有限 ， | S 镇上=town:镇 | V 只能=only+can | R@detail-between-verbs 给=for:给 蜜蜂=bee 最多=most:最多 的=RELATIVE 花园=garden | Vb 设=create:设>offer | O 一个=one+CLASSIFIER 奖=prize 。
    story.4:
      say: M2 有条不紊=methodical 地=ADVERBIAL | V2 检查=inspection 了=PERFECTIVE | O2 四十=forty 个=CLASSIFIER 花园=garden | L2 后=after:后 ， | S 评委=judge-contest | V 宣布=announce 了=PERFECTIVE | O 他们的=their 决定=decision 。
    story.5:
      say: S 获胜者=winner | V 是=be | C 奥马尔=omar ， | S2 他=he | X2 只是=simply | T2 从=from>since 四月=april 起=start:起 | V2 就=already:就 忘=forget 了=PERFECTIVE | V2b 割=cut:割 | O2 草=grass 。
      clauses: 2=main
  questions:
    - 镇上为什么没有开辟草地？ | 缺少经费。 | 缺少土地。 | 不相信那份报告。
    - 奥马尔为什么会获胜？ | 他一直没割草。 | 他种了玫瑰。 | 他买了蜜蜂。

careful-claims:
  title: 谨慎的说法
  patterns:
    tendencies-and-appearances:
      name: 描述倾向与表象
      shape:
        - S 往往 V O
        - S 似乎 V O
        - S 容易 V
      notes: tendency-with(往往) seeming-with(似乎) adverb-before-verb
    partial-denial:
      name: 只否定一部分
      shape:
        - S 不 一定 C
        - 并非 所有 S 都 V
        - 不是 … ， 只是 …
      notes: partial-denial-with(不一定) partial-denial-with(并非)
      forms:
        - 一定不 ≠ 不一定
        - 完全不 ≠ 不完全
  sentences:
    tendencies-and-appearances.1:
      say: S 久坐=sedentary [ 工作=job ] 的=RELATIVE 人=person>people | X 往往=tend@tendency-with(往往) | V [ 会=HABITUAL ] 感到=feel>suffer | O 背痛=back-body+pain:痛 和=and 疲劳=fatigue 。
      also:
        - 工作久坐的人往往会感到背痛和疲劳
        - 久坐工作的人往往会感到疲劳和背痛
      not: 往往 会 感到 > 会 感到 往往 @adverb-before-verb / 往 会 感到 @word-for-this-sense(往往,往) / 往往 到 感到 @word-not-needed(到)
    tendencies-and-appearances.2:
      say: S [ 这种=this+kind:种 ] 新=new 药=medicine | X 似乎=seem:似乎@seeming-with(似乎) | V 能=can 缓解=alleviate | O 疼痛=pain ， | L2 [ 而=and:而>without ] | V2 不=not>without 引起=cause | O2 严重=serious [ 的=ATTRIBUTIVE ] 副作用=side-effect 。
      clauses: 2=main
      also:
        - X S V O ， L2 V2 O2
        - 这种新药似乎能缓解疼痛，而不出现严重的副作用
        - 这种新的药似乎能缓解疼痛，而不引起严重副作用
      not: 似乎 能 缓解 > 能 缓解 似乎 @adverb-before-verb / 出现 能 缓解 @word-for-this-sense(似乎,出现) / 相似 能 缓解 @word-for-this-sense(似乎,相似)
    tendencies-and-appearances.3:
      say: V2 必须=must | M2@detail-between-verbs 迅速=quickly | V2b 决定=decide | L2 的时候=when-link ， | S 我=i | X 往往=tend@tendency-with(往往) | V 相信=believe>trust | O [ 自己的=own>my ] 直觉=intuition 。
      also: S V2 M2 V2b L2 ， X V O
    tendencies-and-appearances.4:
      say: S 这幅=this+CLASSIFIER 画=painting | X 似乎=seem:似乎@seeming-with(似乎) | V 描绘=portray [ 了=PERFECTIVE ] | P2 从=from 田间=field:田间 | V2 归来=return:归来 | L2 的=RELATIVE | O 一家=one+family:家 农民=peasant 。
      clauses: 2=in-O
      also:
        - X S V P2 V2 L2 O
        - 这幅画似乎描绘了一家从田间归来的农民
        - 这幅画似乎描绘了从田间归来的农民一家
        - 这幅画似乎描绘了一家农民从田间归来
        - 这幅画似乎描绘了农民一家从田间归来
    tendencies-and-appearances.5:
      say: S2 课=lesson | C2 又=both:又 长=long 又=and:又 单调=monotonous | L2 的时候=when-link ， | S 学生=student | X 更=more 容易=prone>likely@tendency-with(容易) | V 走神=daydream 。
      also:
        - 课又单调又长的时候，学生更容易走神
        - S S2 C2 L2 X V
        - 课长又单调的时候，学生更容易走神
        - 课又长又单调，学生更容易走神
      not: 更 容易 走神 > 容易 走神 更 @word-before-word(更,容易) / 更 简单 走神 @word-for-this-sense(容易,简单) / 更 容易 到 走神 @word-not-needed(到)
    partial-denial.1:
      say: S 贵=expensive 的=ATTRIBUTIVE 材料=material | X 不=not 一定=necessarily@partial-denial-with(不一定) | M 比=than 便宜=cheap 的=NOMINALIZER | C [ 更=more ] 耐用=durable 。
      also:
        - 贵的不一定比便宜的材料更耐用
        - S M X C
        - 更贵的材料不一定比便宜的耐用
      not: 不 一定 > 没 一定 / 别 一定 @negation-with(不) / 不{bú} 必要 @word-for-this-sense(一定,必要)
    partial-denial.2:
      say: X@negation-first 不是=not+be@partial-denial-with(不是) | S 我=i | C 愤世嫉俗=cynical ， | S2 我=i | X2 只是=simply | V2 需要=need | O2 可信=credible [ 的=ATTRIBUTIVE ] 证据=evidence 。
      clauses: 2=main
      also:
        - (X S) C ， (S2 X2) V2 O2
        - 我不是愤世嫉俗，只是需要可信的证据
        - 不是我愤世嫉俗，只是需要可信的证据
    partial-denial.3:
      say: X@negation-first 并非=not+be@partial-denial-with(并非) | S2 公司=company | V2 能=can 合法=legally 做=do | L2 的=RELATIVE | S [ 所有=all>everything ] 事=matter>everything | Xb 都=all:都@sums-up-before-verb(都) | C 合乎道德=ethical 。
      clauses: 2=in-S
      also:
        - S2 V2 L2 S X Xb C
        - 并非所有公司能合法做的事都合乎道德
        - 并非公司所有能合法做的事都合乎道德
        - 公司所有能合法做的事并非都合乎道德
        - 所有公司能合法做的事并非都合乎道德
      not: 都 合乎道德 > 合乎道德 都 @sums-up-before-verb(都) / 都 有 合乎道德 @word-not-needed(有) / 每 合乎道德 @word-for-this-sense(都,每)
    partial-denial.4:
      say: S 我们=we | X [ 并=EMPHASIS ] 不=not 完全=entirely@partial-denial-with(不完全) | V 相信=convinced:相信 | S2 好处=advantage | V2 大于=outweigh | O2 坏处=drawback 。
      clauses: 2=O
      also: S2 V2 O2 ， S X V
      not: 并 不 完全 > 不{bú} 并 完全 @word-before-word(并,不) / 并 别 完全 / 并 无 完全 @negation-with(不)
    partial-denial.5:
      say: S 最=most 博学=knowledgeable 的=ATTRIBUTIVE 专家=expert | X [ 并=EMPHASIS ] 不=not 总=always:总@partial-denial-with(不总是) | V 是=be | C 最=most 好=good 的=ATTRIBUTIVE 老师=teacher 。
    story.1:
      say: S 利奥=leo | M 忐忑=apprehensive 地=ADVERBIAL | V 请=ask-request | O 萨拉=sara | Vb 坦率=candid 地=ADVERBIAL 谈谈=talk+SOFTENER | Ob 对=about:对 他=he>his 小说=novel 第一=first 章=chapter 的=ATTRIBUTIVE 看法=opinion 。
    story.2:
      say: X@negation-first 倒=CONTRAST 不是=not+be | S 这=this 一章=one+chapter | V 写=write>be 得{de}=LINKER | C 不好=bad:不好 ， | L2 只是=simply>but | S2 你的=your 女主角=heroine | X2 往往=tend | C2 极其=terribly 尖刻=sarcastic 。
      clauses: 2=main
    story.3:
      say: S 那=that | X 不=not 一定=necessarily | V 是=be | C 缺点=flaw ， | L2 毕竟=because:毕竟 | S2 她=she | T2 每天=every+day | X2 也=also | V2 在=PROGRESSIVE 挽救=save | O2 生命=life 。
    story.4:
      say: S 萨拉=sara | V 继续=continue | Vb 往下=down:往下 读=read ， | V2 发现=discover | S3 女主角=heroine | V3 有=have | O3 一个=one+CLASSIFIER 爱=love 弹=play-music:弹 吉他=guitar 的=RELATIVE 健忘=forgetful 丈夫=husband 。
      clauses: 2=main 3=O2
    story.5:
      say: X@comment-first 仔细想想=on-reflection ， | S 她=she | Xb 似乎=seem:似乎 | V 是=be | C 一位=one+CLASSIFIER 非常=very:非常 敏锐=perceptive 、 极有=immense+have 耐心=patience 的=ATTRIBUTIVE 女性=woman:女性 。
  questions:
    - 萨拉一开始批评的是什么？ | 女主角太尖刻。 | 情节太拖沓。 | 描写太冗长。
    - 萨拉为什么改变了看法？ | 她发现写的就是自己。 | 利奥重写了这一章。 | 奥马尔夸了这本书。

negotiating:
  title: 谈判
  patterns:
    setting-terms:
      name: 为约定设条件
      shape:
        - S V O ， 条件是 S V
        - S V O ， 前提是 S V
      notes: provided-with(条件是) provided-with(前提是) clause-after-main
    taking-precautions:
      name: 防患于未然
      shape:
        - V O ， 以防 S V
        - S 必须 V ， 否则 S 会 V
      notes: in-case-with(以防) otherwise-with(否则)
  sentences:
    setting-terms.1:
      say: S 我们=we | V [ 会=FUTURE ] 签=sign | O 合同=contract ， | L2 条件是=on-condition-that@provided-with(条件是) | S2 您=you:您+POLITE | O2 把=OBJECT 水管=plumbing | V2 修好=repair+RESULTATIVE 。
      also:
        - O S V ， L2 S2 O2 V2
        - 我们会签合同，条件是您修好水管
      not: 条件是 您 把 水管 修好 > 您 把 水管 修好 条件是 / 您 把 水管 条件是 修好 @linker-first / 条件是 您 修好 把 水管 @object-before-verb-with(把)
    setting-terms.2:
      say: S 我=i | V [ 可以=can:可以 ] | M@detail-between-verbs 跟=with 你=you | Vb 换=swap | O 班=shift ， | L2 前提是=provided-that@provided-with(前提是) | S2 [ 你=you ] | T2 事先=beforehand | V2 告诉=tell | R2 经理=manager 。
      not: 前提是 你 事先 告诉 经理 > 你 事先 告诉 经理 前提是 / 你 事先 前提是 告诉 经理 @linker-first / 前提是 你 告诉 经理 事先 @time-before-verb
    setting-terms.3:
      say: S 访客=visitor | V 可以=may-allowed 进入=enter | O 实验室=laboratory ， | L2 条件是=on-condition-that@provided-with(条件是) | V2 遵守=comply | O2 安全=safety 规定=rule 。
      not: 条件是 遵守 > 遵守 条件是 @linker-first / 条件是 遵守 跟 @verb-takes-direct-object(遵守) / 在 条件是 遵守 @word-not-needed(在)
    setting-terms.4:
      say: S 她=she | O 把=OBJECT 房子=house | V 遗赠=bequeath | R 给=to:给 [ 了=PERFECTIVE ] 小镇=town ， | L2 条件是=on-condition-that@provided-with(条件是) | V2 改成=change:改+become:成 | C2 图书馆=library 。
      also:
        - 她遗赠了房子给小镇，条件是改成图书馆
        - 她把房子遗赠给小镇了，条件是改成图书馆
    setting-terms.5:
      say: S 银行=bank | V 会=FUTURE | R@detail-between-verbs 为=for [ 这个=this+CLASSIFIER ] 项目=project | Vb 出资=finance-verb ， | L2 前提是=provided-that@provided-with(前提是) | E2 [ 由=by ] 有经验=experienced 的=ATTRIBUTIVE 工程师=engineer | V2 监督=oversee 。
      also:
        - 这个项目银行会出资，前提是由有经验的工程师监督
        - 银行会出资，前提是由有经验的工程师监督这个项目
    taking-precautions.1:
      say: V 保留=keep+IMPERATIVE | O [ 一份=one+CLASSIFIER ] 协议=agreement 副本=copy ， | L2 以防=in-case@in-case-with(以防) | S2 承包商=contractor | V2 改变主意=change-mind 。
      also:
        - L2 S2 V2 ， V O
        - 保留协议副本一份，以防承包商改变主意
        - 协议副本保留一份，以防承包商改变主意
        - 协议保留一份副本，以防承包商改变主意
      not: 以防 承包商 改变主意 > 承包商 改变主意 以防 @linker-first / 以防 改变主意 承包商 @subject-before-verb / 以防 承包商 改变主意 过 @word-not-needed(过)
    taking-precautions.2:
      say: S 我们=we | T 今天=today | V 必须=must | Vb 确认=confirm | O 预订=booking ， | L2 否则=otherwise@otherwise-with(否则) | V2 [ 就=then:就 ] 会=FUTURE 损失=forfeit:损失 | O2 定金=deposit 。
      clauses: 2=main
      also:
        - (T S V / S V T) Vb O ， L2 V2 O2
        - T V Vb O ， L2 S V2 O2
        - S T V Vb O ， L2 O2 V2
        - 除非我们今天确认预订，否则就会损失定金
        - 除非今天确认预订，否则我们就会损失定金
      not: 否则 就 会 > 就 会 否则 @linker-between-clauses / 是否 就 会 / 除非 就 会 @otherwise-with(否则)
    taking-precautions.3:
      say: S 我=i | V 带=bring:带 了=PERFECTIVE | O 几个=a-few+CLASSIFIER 样品=sample ， | L2 以防=in-case@in-case-with(以防) | S2 客户=client | V2 想=want:想 | V2b 比较=compare | O2 颜色=color 。
      also: L2 S2 V2 V2b O2 ， S V O
    taking-precautions.4:
      say: P 在=at 这个=this+CLASSIFIER 市场=market | S [ 你=you ] | V 得=must:得 | Vb 讲价=haggle ， | L2 不然=otherwise:不然@otherwise-with(不然) | V2 [ 就=then:就 ] 会=FUTURE 付=pay | O2 两倍=twice:两倍 [ 的=ATTRIBUTIVE ] 钱=money>much 。
      clauses: 2=main
      also:
        - S (P V) Vb ， L2 V2 O2
        - P V Vb ， L2 S V2 O2
        - 这个市场你得讲价，不然就会付两倍的钱
      not: 不然 就 会 > 就 会 不然 @linker-between-clauses / 虽然 就 会 / 不管 就 会 @otherwise-with(不然)
    taking-precautions.5:
      say: X 请=please | O 把=OBJECT [ 你们的=your:你们的+PLURAL ] 要求=requirement | V 表述=formulate+IMPERATIVE | M@result-after-verb 清楚=clearly ， | L2 否则=otherwise@otherwise-with(否则) | T2 [ 从=from ] 一开始=outset | V2 就=already:就 会=FUTURE 有=exist | O2 误会=misunderstanding 。
      clauses: 2=main
      also:
        - 请清楚表述你们的要求，否则从一开始就会有误会
        - 请表述清楚你们的要求，否则从一开始就会有误会
        - 请把你们的要求表述清楚，否则会从一开始就有误会
    story.1:
      say: S 米娅=mia | V 想=want:想 | Vb 租=rent-verb | O 席尔瓦先生=mr-silva 空置=empty:空置 的=ATTRIBUTIVE 工作间=workshop ， | L2 又=but:又 | V2 怕=fear-verb | S3 价格=price | C3 高得吓人=prohibitive 。
      clauses: 2=main 3=O2
    story.2:
      say: S 她=she | M 精心=elaborate:精心 | V 准备=prepare 了=PERFECTIVE | O 一套=one+CLASSIFIER 说辞=speech:说辞 ， | L2 以防=in-case | V2 要=must:要 | M2@detail-between-verbs 跟=with 他=he | V2b 讲价=haggle 。
    story.3:
      say: S 您=you:您+POLITE | V 可以=may-allowed | M@detail-between-verbs 免费=for-free | Vb 用=use ， | L2 条件是=on-condition-that | T2 每个=every+CLASSIFIER 星期天=sunday | M2 陪=with:陪 我=i | V2 喝=drink | O2 茶=tea 。
    story.4:
      say: S 您=you:您+POLITE | V 得=must:得 让=let | O 我=i | Vb 带=bring:带 | Ob 蛋糕=cake ， | L2 否则=otherwise | S2 我=i | V2 不=not 能=can 接受=accept | O2 您的=your:您的+POLITE 好意=good+intention>offer-noun 。
      clauses: 2=main
    story.5:
      say: S 他们=they>their 星期天=sunday 的=ATTRIBUTIVE 茶会=tea+party | V 成=become:成 了=PERFECTIVE | S2 米娅=mia | X2 唯一=only-adj | T2 从不=never | V2 迟到=late | L2 的=RELATIVE | C 约会=appointment:约会 。
      clauses: 2=in-C
  questions:
    - 席尔瓦先生想要什么回报？ | 星期天有人陪他。 | 有人帮他打理花园。 | 一点租金。
    - 米娅坚持要做什么？ | 带蛋糕。 | 刷墙。 | 签合同。

drama:
  title: 戏剧性时刻
  patterns:
    instant-succession:
      name: 一件事紧接着另一件事
      shape: S 刚 V ， S 就 V 了
      notes: as-soon-as-with(刚) fixed-pair(刚,就)
    not-until-then:
      name: 强调事情发生得晚
      shape:
        - 直到 … ， S 才 V
        - 只有 … ， S 才 能 V
      notes: only-after-with(才) fixed-pair(直到,才) fixed-pair(只有,才)
  sentences:
    instant-succession.1:
      say: S2 我们=we | T2 刚=just:刚>no-sooner@as-soon-as-with(刚) | V2 爬进=climb+into | P2@destination-after-verb 独木舟=canoe ， | S [ 它=it ] | L 就=then:就 | V 开始=begin | Vb 下沉=sink-verb [ 了=CHANGE_OF_STATE ] 。
      also:
        - 我们刚爬进了独木舟，它就开始下沉
        - 我们才爬进独木舟，它就开始下沉了
        - 我们才刚爬进独木舟，它就开始下沉了
        - 刚爬进独木舟，我们就开始下沉了
        - 刚爬进独木舟，它就开始下沉了
      not: 它 就 > 就 它 @linker-after-subject / 比 它 / 它 才 @fixed-pair(刚,就)
    instant-succession.2:
      say: S2 暴风雨=storm | T2 刚=just:刚>no-sooner@as-soon-as-with(刚) | V2 到=reach:到 | P2 小镇=town ， | S 灯=light-lamp | L 就=then:就 | V [ 开始=begin ] | Vb 闪烁=flicker 。
      not: 灯 就 开始 > 就 灯 开始 @linker-after-subject / 比 灯 开始 / 灯 再 开始 @fixed-pair(刚,就)
    instant-succession.3:
      say: S2 我=i | T2 刚=hardly@as-soon-as-with(刚) | V2 打开=open | O2 大门=gate ， | S 一只=one+CLASSIFIER 凶猛=ferocious 的=ATTRIBUTIVE 鹅=goose | L 就=then:就 | R 朝=toward 我=i | V 扑了过来=pounce+DIRECTIONAL>attack 。
      also:
        - 我刚打开大门，一只凶猛的鹅就扑了过来
        - 刚打开大门，一只凶猛的鹅就朝我扑了过来
        - 大门刚打开，一只凶猛的鹅就朝我扑了过来
    instant-succession.4:
      say: S2 他们=they | T2 刚=just:刚>no-sooner@as-soon-as-with(刚) | V2 买=buy [ 了=PERFECTIVE ] | O2 股票=share-stock ， | S 价格=price | L 就=then:就 | V 暴跌=plummet [ 了=PERFECTIVE ] 。
      also: 股票他们刚买了，价格就暴跌了
      not: 刚 买 了 > 买 了 刚 / 买 刚 了 @frequency-before-verb / 刚 在 买 了 @word-not-needed(在)
    instant-succession.5:
      say: S2 汤姆=tom | T2 刚=just:刚>barely@as-soon-as-with(刚) | O2 把=OBJECT 鱼=fish | V2 放=put | P2@destination-after-verb 到=to 桌子=table 上=on:上 ， | S 猫=cat | L 就=then:就 | V 扑=pounce 了=PERFECTIVE 上去=up+DIRECTIONAL 。
      also:
        - S2 O2 T2 V2 P2 ， S L V
        - 汤姆刚把鱼放到桌子上，猫就扑上去了
        - 汤姆刚把鱼放到了桌子上，猫就扑上去
        - 汤姆刚把鱼放桌子上，猫就扑了上去
    not-until-then.1:
      say: V2 付=pay 了=PERFECTIVE 钱=money | L2 以后=after ， | S 我=i | X 才=only:才@only-after-with(才) | V 意识到=realize | S3 自己=self>i | C3@complement-after-subject [ 有=have ] 多么=how:多么 天真=naive 。
      clauses: 3=O
      also:
        - S V2 L2 X V S3 C3
        - 付了钱，我才意识到自己有多么天真
        - 我付了钱才意识到自己有多么天真
        - 付钱以后，我才意识到自己有多么天真
        - 我付钱以后才意识到自己有多么天真
        - 付过钱以后，我才意识到自己有多么天真
        - 我付过钱以后才意识到自己有多么天真
        - 付过钱，我才意识到自己有多么天真
      not: 我 才 意识到 > 才 我 意识到 @word-before-word(我,才) / 我 意识到 才 @adverb-before-verb / 我 才 意识到 过 @word-not-needed(过)
    not-until-then.2:
      say: L2 直到=until@fixed-pair(直到,才) | S2 雾=fog | V2 消散=clear-disperse ， | S 我们=we | X 才=only:才@only-after-with(才) | V 看见=see | O 城堡=castle [ 的=POSSESSIVE ] 轮廓=silhouette 。
      also:
        - S L2 S2 V2 X V O
        - 雾消散，我们才看见城堡的轮廓
      not: 我们 才 > 才 我们 @word-before-word(我们,才) / 我们 就 / 我们 不{bú} @fixed-pair(直到,才)
    not-until-then.3:
      say: T 经过=pass>after 漫长=long:漫长 [ 的=ATTRIBUTIVE ] 调查=investigation ， | S 主管=director | X 才=only:才@only-after-with(才) | V 承认=admit | Vb 收受=take:收受 [ 了=PERFECTIVE ] | O 贿赂=bribe 。
      also: S T X V Vb O
    not-until-then.4:
      say: S 这些=this+PLURAL 种子=seed | L2 [ 要=must:要 ] 等=wait>until | S2 土壤=soil | C2 足够=enough:足够 温暖=warm:温暖 | X 才=only:才@only-after-with(才) | V [ 会=FUTURE ] 发芽=sprout 。
      also:
        - L2 S2 C2 ， S X V
        - 土壤足够温暖，这些种子才会发芽
    not-until-then.5:
      say: L2 [ 只有=only:只有@fixed-pair(只有,才) ] | V2 到达=reach | P2 山顶=summit ， | S 你们=you-plural | X 才=only:才@only-after-with(才) | V 能=can 看见=see | O 全景=panorama 。
      also: (S L2) V2 P2 ， X V O
      not: 你们 才 能 > 你们 就 能 / 你们 都 能 @fixed-pair(只有,才) / 才 你们 能 @word-before-word(你们,才)
    story.1:
      say: S2 利奥=leo | T2 刚=just:刚>no-sooner | V2 走到=reach:走到 | P2@destination-after-verb 桥=bridge 上=on:上 ， | L 就=then:就 | V 看见=see | P3 河=river 里=in:里 | V3 有=exist | O3@existing-thing-after-verb 一只=one+CLASSIFIER 小=small 手=hand 。
      clauses: 3=O
    story.2:
      say: S 他=he | M 本能=instinctively 地=ADVERBIAL | V 跳进=plunge | P@destination-after-verb 冰冷=icy 的=ATTRIBUTIVE 水=water 中=in:中 ， | M2 与=with:与>against 水流=current-water | M2b 奋力=fiercely | V2 搏斗=fight 。
      clauses: 2=main
    story.3:
      say: L2 直到=until>after | V2 游回来=swim+back ， | S 他=he | X 才=only:才 | V 发现=notice:发现 | S4 自己=self>he | V4 救=rescue | L4 的=NOMINALIZER | V3 是=be | C3 一个=one+CLASSIFIER 大=large:大 洋娃娃=doll 。
      clauses: 3=O 4=S3
    story.4:
      say: S 这=this 情形=situation | V 显得=seem:显得 | C 十分=very:十分 滑稽=ludicrous ， | L2 直到=until | S2 萨拉=sara 年幼=young:年幼>small 的=ATTRIBUTIVE 女儿=daughter | M2 哭着=cry+DURATIVE>tear | P2 朝=toward 他=he | V2 跑来=run+come 。
    story.5:
      say: A@topic-first 这个=this+CLASSIFIER>that 洋娃娃=doll | S 她=she | V 找=search:找 了=PERFECTIVE | T 一整天=all+day ， | L2 所以=so | T2 现在=now | S2 你=you | V2 是=be | C2 她的=her 英雄=hero-brave | X2 了=CHANGE_OF_STATE 。
      clauses: 2=main
  questions:
    - 利奥从河里捞起了什么？ | 一个洋娃娃。 | 一个孩子。 | 一只狗。
    - 这次营救让谁最高兴？ | 萨拉的女儿。 | 汤姆的妹妹。 | 米娅的老板。

likeness:
  title: 比喻与类比
  patterns:
    imagined-likeness:
      name: 用假想的情形来比方
      shape:
        - S V ， 好像 … 似的
        - S V ， 仿佛 S V
      notes: as-if-with(仿佛) as-if-with(好像) particle-last(似的)
    drawing-a-parallel:
      name: 作类比
      shape:
        - 正如 S V O ， S 也 V O
        - S V O ， 就像 … 一样
      notes: just-as-with(正如) parallel-halves just-as-with(就像)
  sentences:
    imagined-likeness.1:
      say: S 他=he | M 跟=with>to 同事=colleague | V 说话=talk ， | L2 [ 就=EMPHASIS ] 好像=as-if:好像@as-if-with(好像) | S2 他们=they | V2 是=be | C2 他的=his 下属=subordinate | X2@particle-last(似的) [ 似的=as-if:好像+PART ] 。
      also:
        - 他跟他的同事说话，就好像他们是下属似的
        - 他跟同事说话，就好像他们是下属似的
      not: 他们 是 他的 下属 似的 > 似的 他们 是 他的 下属 / 他们 似的 是 他的 下属 @particle-last(似的) / 如果 他们 是 他的 下属 似的 @word-not-needed(如果)
    imagined-likeness.2:
      say: S 她=she | M 得意=smugly 地=ADVERBIAL | V 笑=smile:笑 了=PERFECTIVE ， | L2 仿佛=as-if@as-if-with(仿佛) | T2 [ 从=from ] 一开始=beginning:一开始 | V2 就=already:就 知道=know | O2 答案=answer-noun 。
      also:
        - 她得意地笑，仿佛从一开始就知道了答案
        - 她得意地笑，仿佛从一开始就知道答案
        - 她得意地笑，仿佛从一开始就知道答案了
      not: 仿佛 > 仿佛 如果 @word-not-needed(如果) / 作为 如果 / 相似 @as-if-with(仿佛)
    imagined-likeness.3:
      say: S 你=you | M 为什么=why | Mb [ 这样=thus ] | V 看=look [ 着=DURATIVE ] | O 我=i ， | L2 好像=as-if:好像@as-if-with(好像) | S2 我=i | V2 说=say 了=PERFECTIVE | O2 不得体的话=insensitive+word:话 | X2@particle-last(似的) [ 似的=as-if:好像+PART ] ？
      also:
        - M S Mb V O ， L2 S2 V2 O2 X2
        - 你为什么这样看着我，好像我说不得体的话了似的
    imagined-likeness.4:
      say: S [ 那台=that+CLASSIFIER ] 旧=old:旧 洗衣机=washing-machine | V 隆隆作响=rumble ， | L2 仿佛=as-if@as-if-with(仿佛) | S2 [ 有=exist ] 火车=train | V2 [ 正在=PROGRESSIVE ] 穿过=cross>pass | P2 厨房=kitchen 。
    imagined-likeness.5:
      say: S 我们=we | V 用起水来=use+water ， | L2 [ 就=EMPHASIS ] 好像=as-if:好像@as-if-with(好像) | S2 地球=world:地球>planet [ 的=POSSESSIVE ] 资源=resource | C2 无穷无尽=limitless | X2@particle-last(似的) [ 似的=as-if:好像+PART ] 。
      not: 无穷无尽 似的 > 似的 无穷无尽 @particle-last(似的) / 无穷无尽 相似 / 无穷无尽 如果 @fixed-pair(好像,似的)
    drawing-a-parallel.1:
      say: L2 正如=just-as@just-as-with(正如) | S2 跑步者=runner | V2 需要=need | O2 耐力=stamina ， | S 作家=writer | X [ 也=also>thus ] | V 需要=need | O 耐心=patience 。
      also: S X V O ， L2 S2 V2 O2
      not: 作家 也 需要 > 也 作家 需要 @word-before-word(作家,也) / 作家 需要 也 @adverb-before-verb / 所以 作家 需要 @word-not-needed(所以)
    drawing-a-parallel.2:
      say: L2 正如=just-as@just-as-with(正如) | S2 一首=one+CLASSIFIER 歌=song | V2 能=can 唤起=evoke | O2 回忆=memory-recollection ， | S 熟悉=familiar 的=ATTRIBUTIVE 气味=smell-noun | X 也=also>thus | V 能=can 。
      also:
        - 正如一首歌，熟悉的气味也能唤起回忆
        - 熟悉的气味也能唤起回忆，正如一首歌
    drawing-a-parallel.3:
      say: L2 正如=just-as@just-as-with(正如) | S2 寄生虫=parasite | V2 [ 会=HABITUAL ] 侵蚀=weaken:侵蚀 | O2 树木=tree:树木 ， | S 欺骗=deceit | X [ 也=also>thus ] | V [ 会=HABITUAL ] 侵蚀=weaken:侵蚀 | O 友谊=friendship 。
      also: S X V O ， L2 S2 V2 O2
      not: 正如 寄生虫 > 寄生虫 正如 @linker-first / 正在 寄生虫 / 刚刚 作为 寄生虫 @just-as-with(正如)
    drawing-a-parallel.4:
      say: L2 正如=just-as@just-as-with(正如) | S2 我=i | T2 [ 曾经=once-formerly ] | R2 向=from:向 前任=predecessor | V2 学习=learn:学习 ， | S 您=you:您+POLITE | X 也=also>thus 会=FUTURE | R 向=from:向 我=i | V 学习=learn:学习 。
      also:
        - S X R V ， L2 S2 T2 R2 V2
        - L2 T2 S2 R2 V2 ， S X R V
    drawing-a-parallel.5:
      say: S 孩子=child | V 依靠=rely | O 父母=parent | Vb@verbs-in-time-order 获得=get:获得>for | Ob 安全感=reassurance ， | L2 就像=just-as:就像@just-as-with(就像) | S2 植物=plant | V2 依靠=rely | O2 阳光=light:阳光 | X2@particle-last(一样) [ 一样=same ] 。
      also: L2 S2 V2 O2 X2 ， S V O Vb Ob
      not: 植物 依靠 阳光 一样 > 一样 植物 依靠 阳光 @particle-last(一样) / 植物 依靠 阳光 一起 / 植物 依靠 阳光 相同 @fixed-pair(就像,一样)
    story.1:
      say: S 汤姆=tom 的=POSSESSIVE 新=new 学徒=apprentice | V 盯=stare 着=DURATIVE | O 烧糊=burn+RESULTATIVE 的=RELATIVE 酱汁=sauce ， | L2 仿佛=as-if | S2 世界末日=world+end-verb | V2 到=arrive>end-verb 了=PERFECTIVE 。
    story.2:
      say: L2 正如=just-as | S2 孩子=child | M2 在=in:在>by 摔倒=fall 中=in:中 | V2 学会=learn+RESULTATIVE | O2 走路=walk ， | S 厨师=cook-noun | X 也=also>thus | M 在=in:在>through 错误=mistake 中=in:中 | V 成长=grow-up:成长>learn 。
    story.3:
      say: S 他=he | V 拿出=take-out | O 一口=one+CLASSIFIER 漆黑=completely+black 的=ATTRIBUTIVE 煎锅=frying-pan ， | V2 捧=hold:捧 在=at 手=hand 里=in:里 ， | L3 仿佛=as-if | S3 那=that>it | V3 是=be | C3 一块=one+piece 珍贵=precious 的=ATTRIBUTIVE 宝石=gem 。
      clauses: 2=main 3=under-2
    story.4:
      say: S 这=this | V 是=be | S2 我=i | T2 当=act:当>as 厨师=cook-noun 第一=first 天=day | V2 烧坏=burn+RESULTATIVE | L2 的=NOMINALIZER ， | L3 害得=cause:害得>must | S3 消防员=firefighter | V3 来=come 了=PERFECTIVE | T3 两次=twice 。
      clauses: 2=C 3=main
    story.5:
      say: S 她=she | M 笑=laugh 着=DURATIVE | Mb 重新=again:重新 | V 开始=begin ， | T2 如今=now:如今 | P2 炉灶=stove 上方=over | V2@verb-before-new-subject 挂=hang 着=DURATIVE | S2@new-subject-last 两口=two+CLASSIFIER 漆黑=black:漆黑 的=ATTRIBUTIVE 煎锅=frying-pan 。
      clauses: 2=main
  questions:
    - 学徒为什么难过？ | 她把酱汁烧糊了。 | 她打碎了一个盘子。 | 汤姆冲她发了火。
    - 那口旧锅是谁烧坏的？ | 汤姆。 | 奥马尔。 | 妮娜。

degrees:
  title: 程度
  patterns:
    even-less-likely:
      name: 排除更不可能的事
      shape: S 连+O 都 不 V ， 更别说 … 了
      notes: let-alone-with(更别说) fixed-pair(连,都)
    correcting-an-impression:
      name: 纠正错误的印象
      shape:
        - S 非但 不 V ， 反而 V
        - 与其说 … ， 不如说 …
      notes: far-from-with(非但) fixed-pair(非但,反而) not-so-much-with(与其说)
  sentences:
    even-less-likely.1:
      say: S 奥马尔=omar | O@object-before-verb-with(连) 连=even:连>barely@fixed-pair(连,都) 鸡蛋=egg | V 都=all:都 煮不好=can+not+boil ， | L2 更别说=let-alone@let-alone-with(更别说) | V2 [ 准备=prepare ] | O2 精致=elaborate [ 的=ATTRIBUTIVE ] 晚饭=dinner | X2@particle-last(了) [ 了=PARTICLE ] 。
      clauses: 2=main
      also:
        - O S V ， L2 V2 O2 X2
        - 奥马尔鸡蛋都煮不好，更别说准备精致的晚饭了
        - 奥马尔连鸡蛋都煮不好，就更别说准备精致的晚饭了
        - 连鸡蛋奥马尔都煮不好，就更别说准备精致的晚饭了
      not: 连 鸡蛋 都 煮不好 > 连 鸡蛋 煮不好 / 连 鸡蛋 就 煮不好 @fixed-pair(连,都) / 都 煮不好 连 鸡蛋 @object-before-verb-with(连)
    even-less-likely.2:
      say: S 我=i | O@object-before-verb-with(连) [ 连=even:连@fixed-pair(连,都) ] 梗概=synopsis | V 都=all:都 没有=not+have | Ob 时间=time | Vb 读=read ， | L2 更别说=let-alone@let-alone-with(更别说) | O2@repeat-left-out 整个=whole 剧本=screenplay | X2@particle-last(了) [ 了=PARTICLE ] 。
      clauses: 2=main
      also:
        - O S V Ob Vb ， L2 O2 X2
        - 我连读梗概都没有时间，更别说整个剧本了
        - 我没有时间读梗概，更别说整个剧本了
      not: 更别说 整个 剧本 > 整个 更别说 剧本 @linker-between-clauses / 让 独自 整个 剧本 / 而是 整个 剧本 @let-alone-with(更别说)
    even-less-likely.3:
      say: S 我们=we | O@object-before-verb-with(连) [ 连=even:连@fixed-pair(连,都) ] 郊区=suburban [ 的=ATTRIBUTIVE ] 公寓=apartment | V 都=all:都 买不起=not+afford ， | L2 更别说=let-alone@let-alone-with(更别说) | O2@repeat-left-out 水边=waterfront [ 的=ATTRIBUTIVE ] 房子=house | X2@particle-last(了) [ 了=PARTICLE ] 。
      clauses: 2=main
      also:
        - O S V ， L2 O2 X2
        - 我们买不起郊区的公寓，更别说水边的房子了
      not: 都 买不起 > 买不起 都 @adverb-before-verb / 才 买不起 @fixed-pair(连,都) / 都 不 买不起 @single-negative(买不起)
    even-less-likely.4:
      say: S [ 连=even:连@fixed-pair(连,都) ] 专业人士=professional-noun | V 都=all:都 达不到=can+not+reach:达到 | O 这样=such 的=ATTRIBUTIVE 精度=precision ， | L2 更何况=let-alone:更何况@let-alone-with(更何况) | S2@repeat-left-out 业余爱好者=amateur 。
      clauses: 2=main
      also: O S V ， L2 S2
    even-less-likely.5:
      say: S 他=he | T 从未=never:从未 | V 表现出=show:表现出 | O [ 任何=any ] 悔意=remorse ， | L2 更别说=let-alone@let-alone-with(更别说) | M2 为=for 自己=self>his 不可原谅=inexcusable 的=ATTRIBUTIVE 行为=behavior | V2 道歉=apologize | X2@particle-last(了) [ 了=PARTICLE ] 。
      clauses: 2=main
      also:
        - 他从未表现出任何悔意，更别说为不可原谅的行为道歉了
        - 他从未表现出任何悔意，更别说为自己的不可原谅行为道歉了
        - 他从未为自己不可原谅的行为表现出任何悔意，更别说道歉了
    correcting-an-impression.1:
      say: S 村民们=villager+PLURAL | L [ 非但=not+only>far-from@far-from-with(非但) ] | V 没有=not+have>be | O 敌意=hostile ， | L2 反而=but-rather:反而 | V2 邀请=invite | O2 我们=we | V2b 一起=together>share 吃饭=eat+meal 。
      clauses: 2=main
      not: 反而 > 所以 / 否则 / 反正 @fixed-pair(非但,反而)
    correcting-an-impression.2:
      say: S 这枚=this+CLASSIFIER 戒指=ring 的=POSSESSIVE 价值=value ， | L2 与其说=instead-of+say>not+so-degree@not-so-much-with(与其说) | V2 在于=be:在于 | C2 金钱=money:金钱>financial ， | L 不如说=but-rather+say>as | V 在于=be:在于 | C 感情=sentimental:感情 。
      also:
        - L2 S V2 C2 ， L V C
        - 这枚戒指，与其说价值在于金钱，不如说在于感情
      not: 不如说 > 比如说 / 所以 / 作为 @fixed-pair(与其说,不如说)
    correcting-an-impression.3:
      say: S 这些=this+PLURAL 官僚=bureaucratic 程序=procedure | L [ 非但=not+only>far-from@far-from-with(非但) ] | V 不=not 节省=save-economize | O 时间=time ， | L2 反而=but-rather:反而 | V2 使=make:使+CAUSATIVE>complicate | O2 我们的=our 工作=work-noun | M2@detail-between-verbs 大大=enormously | V2b 复杂化=complicate 。
      clauses: 2=main
      also: 这些官僚程序非但不节省时间，反而大大使我们的工作复杂化
      not: 非但 不 节省 > 非但 节省 @word-needed(不) / 不 非但 节省 @word-before-word(非但,不) / 除非 不 节省 @fixed-pair(非但,反而)
    correcting-an-impression.4:
      say: S 她的=her 成功=success ， | L2 与其说=instead-of+say>not+so-degree@not-so-much-with(与其说) | V2 来自=come+from:自 | O2 运气=luck ， | L 不如说=but-rather+say>as | V 来自=come+from:自 | O 认真=conscientious [ 的=ATTRIBUTIVE ] 工作=work-noun 。
      also:
        - L2 S V2 O2 ， L V O
        - 她的成功，与其说来自运气，不如说来自工作的认真
        - 与其说她的成功来自运气，不如说来自工作的认真
    correcting-an-impression.5:
      say: S 您的=your:您的+POLITE 书=book | L [ 非但=not+only>far-from@far-from-with(非但) ] | C 不=not 肤浅=superficial ， | L2 反而=but-rather:反而 | V2 提出=raise-question [ 了=PERFECTIVE ] | O2 关于=about 不公=injustice 的=ATTRIBUTIVE 深刻=profound 问题=question 。
      clauses: 2=main
    story.1:
      say: T 第一次=first:第一次 公开=public 讲座=lecture 之前=before ， | S 妮娜=nina | O@object-before-verb-with(连) 连=even:连 放松=relax | V 都=all:都 做不到=can+not+manage ， | L2 更别说=let-alone | V2 睡觉=sleep | X2@particle-last(了) 了=PARTICLE 。
      clauses: 2=main
    story.2:
      say: S 我=i | L2 与其说=instead-of+say>not+so-degree | V2 是=be 怕=afraid:怕 | O2 演讲=speech>speak ， | L 不如说=but-rather+say>as | V 是=be 怕=afraid:怕 | O 那位=that+CLASSIFIER 古怪=eccentric 教授=professor 的=POSSESSIVE 提问=question:提问 。
    story.3:
      say: X@comment-first 令=make:令+CAUSATIVE 她=she>her 沮丧=dismay 的=NOMINALIZER 是=be ， | S 教授=professor | T 整场=throughout:整场 讲座=lecture | V 都=all:都 皱着眉=frown+DURATIVE ， | L2 然后=then | V2 举起=raise:举起 了=PERFECTIVE | O2 手=hand 。
      clauses: 2=main
    story.4:
      say: S 他=he | L 非但=not+only>far-from | V 没有=not:没有 批评=criticize | O 她的=her 研究=research ， | L2 反而=but-rather:反而 | V2 称=call-name | O2 它=it | C2 很=very 有见地=insightful ， | L3 还=also:还>and | V3 提出=offer:提出 | O3 合作=collaborate 。
      clauses: 2=main 3=main
    story.5:
      say: S 他=he | T 一直=constantly:一直 | V 皱眉=frown ， | L2 只是=only:只是 因为=because | O2 把=OBJECT 眼镜=glasses | V2 忘=forget>leave-behind | P2@destination-after-verb 在=at 了=PERFECTIVE 火车=train 上=on:上 。
  questions:
    - 教授提出要做什么？ | 跟妮娜合作。 | 发表她的讲稿。 | 纠正她的错误。
    - 教授为什么一直皱着眉？ | 他没戴眼镜。 | 他听不清楚。 | 他头疼。
