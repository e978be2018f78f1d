understatement:
  title: 轻描淡写
  patterns:
    double-negative:
      name: 用否定反面来表示肯定
      shape:
        - S 并非 不 C
        - S 不无 O
        - 不 能 说 S 不 V
      notes: double-negative negation-with(并非)
      forms:
        - 有 → 不无
        - 可能 → 并非不可能
    dry-irony:
      name: 不动声色地反讽
      shape:
        - S 算不上 C
        - S 谈不上 C
      notes: understatement-with(算不上) understatement-with(谈不上)
  sentences:
    double-negative.1:
      say: T 每年=every+year 这个=this+CLASSIFIER 时候=time:时候 ， | S 价格=price 波动=fluctuate | C [ 并=EMPHASIS ] 不=not@double-negative 少见=unusual 。
      also:
        - S T C
        - 价格每年这个时候波动并不少见
      not: 并 不 少见 > 不{bú} 并 少见 @word-before-word(并,不) / 并 无 少见 @negation-with(不) / 并 少见 @word-needed(不)
    double-negative.2:
      say: S 您的=your:您的+POLITE 提案=proposal | V 不无=not+without@double-negative | O 可取之处=merit ， | L2 但=but:但 | V2 需要=need | O2 更=more 切合实际=realistic 的=ATTRIBUTIVE 预算=budget 。
      clauses: 2=main
      also: 您的提案不无可取之处，但预算需要更切合实际
      not: 不无 > 不 没有 / 没 无 / 无 不 @fixed-expression(不无)
    double-negative.3:
      say: L2 即使=even-if>even | T2@time-first 到=arrive 了=PERFECTIVE 现在=now ， | S 两家=two+family:家 [ 的=POSSESSIVE ] 和解=reconciliation | X 也=also | V 并非=not+be@double-negative | C 不可能=impossible 。
      also:
        - S L2 T2 X V C
        - 即使现在，两家的和解也并非不可能
        - 两家的和解即使现在也并非不可能
        - 即使到现在，两家的和解也并非不可能
    double-negative.4:
      say: S 我=i | V 不=not 能=can 说=say | S2 [ 自己=self>i ] | M2@coverb-before-verb(对) 对=for:对 学生=student 时代=times-period:时代>year | V2 毫无=none:毫无>feel@double-negative | O2 怀念=nostalgia 。
      clauses: 2=O
      also:
        - M2 ， S V S2 V2 O2
        - (V S S2 M2 / S S2 M2 V) V2 O2
    double-negative.5:
      say: M@coverb-before-verb(对于) 对于=about:对于>of 如此=such:如此 艰苦=arduous 的=ATTRIBUTIVE 旅程=journey ， | S 我们=we | X 并非=not+be@double-negative | V 不知道=unaware | O [ 其=its:其 ] 风险=risk 。
      also:
        - 我们并非不知道如此艰苦旅程的风险
        - 对于如此艰苦旅程的风险，我们并非不知道
        - 我们对于如此艰苦旅程的风险并非不知道
        - 如此艰苦的旅程，我们并非不知道其风险
        - 如此艰苦的旅程，其风险我们并非不知道
        - S M ， X V O
        - M ， O S X V
        - 旅程如此艰苦，我们并非不知道其风险
      not: 并非 不知道 > 不{bú} 不知道 / 没 不知道 @negation-with(并非) / 不知道 并非 @negation-before-verb
    dry-irony.1:
      say: T2 一周=one+week:周 [ 内=within:内>in ] | V2 丢=lose:丢 | O2 三把=three+CLASSIFIER 雨伞=umbrella ， | V [ 实在=really:实在 ] 算不上=hardly-ironic@understatement-with(算不上) | C 记性=memory 过人=remarkable:过人>infallible [ 的=ATTRIBUTIVE 证明=proof ] 。
      clauses: 2=S
      also: 一周内丢三把雨伞，实在不算记性过人的证明
      not: 算不上 > 不{bú} 算 上 / 算 上 不{bú} @result-reachable(不) / 没 算不上 @single-negative(算不上)
    dry-irony.2:
      say: S 我们的=our 酒店=hotel | V [ 夹=press:夹>be ] 在=be:在 | P 机场=airport 和=and 高速公路=highway 之间=between ， | V2 [ 实在=really:实在 ] 谈不上=anything-but:谈不上@understatement-with(谈不上) | C2 清静=tranquil 。
      clauses: 2=main
      also:
        - 我们的酒店夹在高速公路和机场之间，实在谈不上清静
        - V P ， S V2 C2
        - S V P ， C2 V2
      not: 谈不上 > 不 谈 上 / 谈 上 不 @result-reachable(不) / 没 谈不上 @single-negative(谈不上)
    dry-irony.3:
      say: M 从=from>judging-by@fixed-pair(从,来看) 你的=your 消息=message 来看=come+look>judging-by ， | S 简洁=brevity | X [ 恐怕=probably:恐怕>exactly ] | V 算不上=hardly-ironic>be+not@understatement-with(算不上) | C 你=you>your 最大=most+big>great-degree 的=ATTRIBUTIVE 长处=strong-point 。
      also:
        - M ， X S V C
        - 从你的消息来看，简洁恐怕算不上你的最大长处
        - 从你的消息来看，恐怕简洁算不上你的最大长处
      not: 从 你的 消息 来看 > 从 来看 你的 消息 / 来看 你的 消息 从 / 被 你的 消息 来看 @fixed-pair(从,来看)
    dry-irony.4:
      say: S 两根=two+CLASSIFIER 胡萝卜=carrot 加=add>and 一个=one+CLASSIFIER 冷=cold 土豆=potato ， | V [ 可=EMPHASIS ] 算不上=hardly-ironic@understatement-with(算不上) | C 丰盛=opulent [ 的=ATTRIBUTIVE ] 晚餐=dinner:晚餐 。
      also:
        - 一个冷土豆加两根胡萝卜，可算不上丰盛的晚餐
        - 两根胡萝卜加一个冷的土豆，可算不上丰盛晚餐
    dry-irony.5:
      say: S 她的=her 解释=explanation | V 满是=full:满是 | O [ 专业=technical:专业 ] 术语=jargon ， | R2 对=to:对 初学者=beginner | V2 [ 实在=really:实在 ] 谈不上=anything-but:谈不上@understatement-with(谈不上) | C2 有帮助=helpful 。
      clauses: 2=main
      also:
        - S V O ， V2 R2 C2
        - 满是专业术语，她的解释对初学者实在谈不上有帮助
        - R2 ， S V O ， V2 C2
    story.1:
      say: T 辛苦=painstaking 忙=busy>work-noun 了=PERFECTIVE 好几个=several+CLASSIFIER 小时=hour 后=after:后 ， | S 奥马尔=omar | R 给=to:给 萨拉=sara | V 端上=serve 了=PERFECTIVE | O 一个=one+CLASSIFIER 通体=completely:通体 漆黑=black:漆黑 的=ATTRIBUTIVE 生日=birthday 蛋糕=cake 。
    story.2:
      say: A@topic-first 杰作=masterpiece | V 是=be+EMPHASIS 算不上=hardly-ironic ， | L2 不过=but:不过 | S2 中间=middle | X2 倒也=CONTRAST 不是=not+be | V2 全无=entirely+without | O2 滋味=flavor 。
      clauses: 2=main
    story.3:
      say: S 奥马尔=omar | M 气愤=indignant 地=ADVERBIAL | V 想=want:想>try | Vb 切下=cut+DIRECTIONAL | O 一片=one+slice ， | L2 结果=result>and | S2 刀=knife | V2 断=break-intransitive 了=PERFECTIVE 。
      clauses: 2=main
    story.4:
      say: T 这时=then:这时 | S 汤姆=tom | V 送来=deliver+DIRECTIONAL>arrive 了=PERFECTIVE | O 一个=one+CLASSIFIER 无可挑剔=impeccable 的=ATTRIBUTIVE 蛋糕=cake ， | V2 是=be | S3 萨拉=sara | T3 提前=beforehand:提前 一周=one+week:周 | V3 订=order:订 | L3 的=NOMINALIZER 。
      clauses: 2=main 3=C2
    story.5:
      say: X@address-first 亲爱的=dear+NOMINALIZER ， | T 结婚=marriage:结婚 十年=ten+year 了=CHANGE_OF_STATE ， | S 这场=this+CLASSIFIER 灾难=calamity | V 倒也=CONTRAST 并非=not+be | C 完全=wholly 出乎意料=unexpected 。
  questions:
    - 奥马尔想切一片蛋糕时发生了什么？ | 刀断了。 | 盘子掉了。 | 他伤了手指。
    - 汤姆为什么送来了蛋糕？ | 是萨拉订的。 | 奥马尔向他求助了。 | 是餐厅卖剩下的。

speeches:
  title: 演讲
  patterns:
    rhetorical-question:
      name: 提出无须回答的问题
      shape:
        - 难道 S V O 吗 ？
        - S 怎能 V O ？
        - 谁 没有 V 过 ？
      notes: rhetorical-question fixed-pair(难道,吗)
    balanced-opposites:
      name: 让相反的两面相互映衬
      shape:
        - S C ， S 却 C
        - 不是 … ， 而是 …
      notes: parallel-halves fixed-pair(不是,而是)
  sentences:
    rhetorical-question.1:
      say: P 我们=we 当中=among ， | S 谁=who@rhetorical-question | V 不曾=never:不曾 屈服于=succumb+to | O 拖延=postpone:拖延 难事=difficult:难+matter>difficult+task 的=ATTRIBUTIVE 诱惑=temptation | X@question-particle-last(呢) [ 呢=QUESTION ] ？
      not: 我们 当中 ， 谁 > 谁 当中 我们 / 当中 我们 ， 谁 @word-after-noun(当中) / 我们 当中 ， 谁的 @word-for-this-sense(谁,谁的)
    rhetorical-question.2:
      say: L2 倘若=if:倘若 | S2 [ 我们=we ] | V2 挥霍掉=squander+RESULTATIVE | O2 继承=inherit 的=RELATIVE 一切=everything ， | S 后人=posterity | V [ 将=FUTURE ] | M 如何=how:如何>what@rhetorical-question | Vb 看待=think:看待 | O 我们=we ？
      also:
        - S2 L2 V2 O2 ， S V M Vb O
        - 倘若挥霍掉我们继承的一切，后人将如何看待我们
    rhetorical-question.3:
      say: V2 没有=without | O2 完成=finish 作品=work-noun:作品 的=ATTRIBUTIVE 毅力=tenacity ， | S 再大=no-matter:再+big>great-degree 的=ATTRIBUTIVE 才华=talent | X [ 又=EMPHASIS@rhetorical-question ] | V 有=have>be | O 什么=what 用=use-benefit:用 ？
      also:
        - S ， V2 O2 ， X V O
        - 没有完成作品的毅力，才华再大又有什么用
        - 才华再大，没有完成作品的毅力，又有什么用
      not: 又 有 什么 用 > 又 是 什么 用 / 什么 用 又 有 @fixed-expression(有什么用) / 又 有 怎么 用 @word-for-this-sense(什么,怎么)
    rhetorical-question.4:
      say: S 我=i | V 怎能=how+can@rhetorical-question | L@linker-before-verb 一边=while:一边 | Vb 纵容=condone | O 如此=such:如此 冷酷=callous 的=ATTRIBUTIVE 行为=behavior ， | L2 一边=while:一边>and | X2 还=still>nevertheless | V2 自称=call-name+self | C2 医生=doctor ？
      clauses: 2=main
      also:
        - S V L Vb O ， X2 L2 V2 C2
        - S V L V2 C2 ， (L2 X2) Vb O
        - 我怎能一边纵容如此冷酷的行为，一边自称医生
        - 我怎能一边自称医生，一边纵容如此冷酷的行为
        - 我怎能纵容如此冷酷的行为，还自称医生
    rhetorical-question.5:
      say: X@particle-first(难道) [ 难道=QUESTION@rhetorical-question ] | S 你们=you-plural | Xb 真的=really | V 相信=believe ， | S2 清洁的=clean+ATTRIBUTIVE 水=water | V2 不过=only:不过 是=be | C2 [ 一种=one+kind:种 ] 普通=plain:普通>like-similar+other 商品=commodity | Xc [ 吗=QUESTION ] ？
      clauses: 2=O
      also: S X Xb V ， S2 V2 C2 Xc
      not: 商品 吗 > 商品 呢 / 商品 吧 @fixed-pair(难道,吗) / 吗 商品 @question-particle-last(吗)
    balanced-opposites.1:
      say: S 建立=build 信任=trust-noun | V 需要=need>during | T 多年=many+year ， | S2 失去=lose [ 它=it ] | L2 [ 却=but:却@parallel-halves ] | V2 只需=only+need>in | T2@duration-after-verb 几秒=a-few+second-time 。
      clauses: 2=main
      also:
        - 信任建立需要多年，失去它却只需几秒
        - 信任需要多年建立，失去它却只需几秒
        - 信任需要多年建立，却只需几秒失去
      not: 失去 它 却 只需 > 却 失去 它 只需 @linker-after-subject / 失去 它 只需 却 @linker-before-verb / 失去 它 和 只需 @contrast-with(却)
    balanced-opposites.2:
      say: S 名声=fame | C 喧嚣=loud:喧嚣 而=and:而@parallel-halves 短暂=ephemeral ， | S2 真正=genuine 的=ATTRIBUTIVE 友谊=friendship | L2 [ 却=whereas:却 ] | C2 宁静=quiet:宁静 而=and:而 长久=lasting 。
      clauses: 2=main
      also:
        - S2 C2 ， S L2 C
        - 名声短暂而喧嚣，真正的友谊却长久而宁静
        - 名声喧嚣而短暂，真正的友谊却长久而宁静
        - 名声短暂而喧嚣，真正的友谊却宁静而长久
      not: 宁静 而 长久 > 宁静 跟 长久 @word-for-this-sense(而,跟) / 而 宁静 长久 / 宁静 长久 而 @parallel-halves
    balanced-opposites.3:
      say: S 我们=we | V 来=come [ 这里=here ] ， | L2 不是=not+be@fixed-pair(不是,而是) 为了=so-that | V2 哀叹=lament | O2 过去=past-noun ， | L3 而是=but-rather 为了=so-that | V3 筹划=prepare:筹划 | O3 未来=future 。
      clauses: 3=beside-2
      also:
        - 我们不是为了哀叹过去来这里，而是为了筹划未来
        - 我们来这里，不是为了哀叹过去，而是筹划未来
        - 我们来这里，不是哀叹过去，而是筹划未来
      not: 而是 > 但是 / 而且 / 还是 @fixed-pair(不是,而是)
    balanced-opposites.4:
      say: T 独处=solitude 时=when-link:时>in@parallel-halves ， | S 我=i | V 学会=learn+RESULTATIVE 了=PERFECTIVE | Vb 理解=understand:理解 | O 自己=self ； | T2 [ 与人=with:与+person ] 相处=companionship:相处 时=when-link:时>in ， | S2 [ 我=i ] | V2 学会=learn+RESULTATIVE 了=PERFECTIVE | V2b 理解=understand:理解 | O2 他人=other:他人 。
      clauses: 2=main
      also:
        - (T S) V Vb O ， (T2 S2) V2 V2b O2
        - 独处时，我学会理解自己；与人相处时，我学会理解他人
        - T2 ， S2 V2 V2b O2 ； T ， S V Vb O
    balanced-opposites.5:
      say: L2 每=every@in-step-with(每) | V2 交=make:交 | O2 一个=one+CLASSIFIER 新=new 朋友=friend ， | S [ 我们的=our ] 忧愁=sorrow | L 就=then:就 | V 少=little-amount>diminish | M 一分=one+part:分 ， | S3 欢乐=joy | L3 [ 就=then:就 ] | V3 多=much>multiply@parallel-halves | M3 一分=one+part:分 。
      clauses: 3=main
      also:
        - L2 V2 O2 ， S3 L3 V3 M3 ， S L V M
        - 每交一个新朋友，我们的欢乐就多一分，忧愁就少一分
    story.1:
      say: S 镇上=town:镇 | V 打算=plan-verb | Vb 拆除=demolish | O 那座=that+CLASSIFIER 破败=derelict 的=ATTRIBUTIVE 老=old 桥=bridge ， | L2 于是=so:于是 | S2 席尔瓦先生=mr-silva | V2 起身=stand-up:起身 | V2b@verbs-in-time-order 发言=speak:发言 。
      clauses: 2=main
    story.2:
      say: A@topic-first 在座各位=you-plural:在座各位+POLITE ， | S 谁=who>which | T 小时候=child+time | V 不是=not+be | P@detail-between-verbs 在=at 那座=that+CLASSIFIER 桥=bridge 上=on:上 | Vb 学会=learn+RESULTATIVE | O 钓鱼=fish-verb | X@particle-last(的) 的=PAST+EMPHASIS ？
    story.3:
      say: T 我们=we>our 年少=youth:年少 时=when-link:时>in ， | S 它=it | V 支撑=support:支撑 着=DURATIVE | O 我们=we ； | T2 它=it>its 年老=old-age:年老 时=when-link:时>in ， | S2 我们=we | V2 也=also 必须=must 支撑=support:支撑 | O2 它=it 。
      clauses: 2=main
    story.4:
      say: T 雷鸣般=resounding:雷鸣般 的=ATTRIBUTIVE 掌声=applause 过后=after:过后 ， | S 有人=someone | V 问=ask ， | S2 制订=plan-verb:制订 维修=repair-noun 方案=plan:方案 | V2 需要=need>take-time | T2 多久=how-long 。
      clauses: 2=O
    story.5:
      say: S 席尔瓦先生=mr-silva | P 从=from 包=bag 里=in:里 | V 拿出=take-out>take 了=PERFECTIVE | S2 他=he | T2 二十=twenty 年=year 前=ago>earlier | V2 就=already:就 画好=draw+finish | L2 的=RELATIVE | O 精细=meticulous:精细 图纸=technical-drawing 。
      clauses: 2=in-O
  questions:
    - 席尔瓦先生让听众想起了什么？ | 学钓鱼的往事。 | 走路上学的日子。 | 一场大洪水。
    - 他的包里装着什么？ | 维修用的图纸。 | 他妻子的照片。 | 桥上的一块石头。

contracts:
  title: 合同
  patterns:
    rights-and-duties:
      name: 规定权利与义务
      shape:
        - S 有权 V O
        - S 有义务 V O
        - S 须 V O
      notes: formal-right-with(有权) formal-duty-with(须)
      forms:
        - 可以 → 有权
        - 必须 → 须
        - 都 → 均
    remote-condition:
      name: 为不太可能的情况作规定
      shape:
        - 如 S 未能 V O ， S 将 V
        - 万一 V O ， S 将 V
      notes: remote-condition-with(万一) literary-form(如) clause-before-main
      forms:
        - 如果 → 如 、 若
        - 没能 → 未能
  sentences:
    rights-and-duties.1:
      say: S 承租人=tenant | V 有权=entitled@formal-right-with(有权) | Vb 使用=use:使用 | O 花园=garden ， | L2 并=and:并 | V2 有义务=obliged@formal-duty-with(有义务) | V2b [ 予以=give:予以@light-verb(予以) ] 维护=maintain 。
      clauses: 2=main
      also:
        - 承租人有权使用并有义务维护花园
        - 承租人有权使用花园，有义务予以维护
      not: 有权 使用 > 使用 有权 @second-verb-follows / 被 有权 使用 @word-not-needed(被) / 有权 到 使用 @word-not-needed(到)
    rights-and-duties.2:
      say: S 全体=all:全体 员工=employee | X [ 均=all:均@literary-form(均) ] | V 须=must:须>require@formal-duty-with(须) | Vb 恪守=adhere | O 实验室=laboratory 严格=stringent 的=ATTRIBUTIVE 安全=safety 规定=rule 。
      also:
        - 全体员工均须恪守实验室的严格安全规定
        - 全体员工均须恪守严格的实验室安全规定
        - 全体员工均须严格恪守实验室的安全规定
      not: 须 恪守 > 恪守 须 @helper-before-verb / 被 须 恪守 @word-not-needed(被) / 须 恪守 了 @word-not-needed(了)
    rights-and-duties.3:
      say: S 合同=contract | V 规定=stipulate ， | S2 我方=we:我方 | V2 须=must:须@formal-duty-with(须) | T2@detail-between-verbs [ 在=at ] 三十=thirty 日=day:日 内=within:内 | V2b 付清=pay:付清 | O2 每笔=every+CLASSIFIER 账款=invoice:账款 。
      clauses: 2=O
      also:
        - S V ， (S2 T2) V2 V2b O2
        - S V ， O2 S2 V2 T2 V2b
    rights-and-duties.4:
      say: M@manner-first 作为=as 唯一=sole 受益人=beneficiary ， | S 您=you:您+POLITE | V 有权=have+right-entitlement@formal-right-with(有权) | Vb 接受=accept 或=or:或 放弃=refuse:放弃 | O 遗产=inheritance 。
      also:
        - S M ， V Vb O
        - 作为唯一受益人，您有权放弃或接受遗产
        - 您作为唯一受益人，有权放弃或接受遗产
      not: 有权 接受 或 放弃 > 有权 接受 还是 放弃 @word-for-this-sense(或,还是) / 接受 或 放弃 有权 @second-verb-follows / 有权 了 接受 或 放弃 @word-not-needed(了)
    rights-and-duties.5:
      say: S 每位=every+CLASSIFIER 参与者=participant | X [ 均=all:均 ] | V 享有=have:享有@formal-right-with(享有) | O 匿名权=anonymity+right-entitlement ， | S2 研究人员=researcher | V2 有=have | O2 责任=duty | V2b [ 予以=give:予以@light-verb(予以) ] 保护=protect 。
      clauses: 2=main
      also: 每位参与者均享有匿名权，研究人员有保护责任
    remote-condition.1:
      say: L2 如=if:如@remote-condition-with(如) | S2 [ 任何=any ] 一方=party-contract | V2 未能=fail-to | V2b 履行=fulfill | O2 合同=contract>contractual 义务=obligation ， | S [ 本=this:本 ] 协议=agreement | X@marker-before-verb(将) [ 将=FUTURE ] | T 立即=immediately:立即 | V 终止=end-verb:终止 。
      also:
        - S2 L2 V2 V2b O2 ， S X T V
        - 如任何一方未能履行本合同义务，协议将立即终止
        - 如任何一方未能履行协议义务，本合同将立即终止
      not: 未能 履行 > 失败 履行 @word-for-this-sense(未能,失败) / 未能 履行 了 @word-not-needed(了) / 履行 未能 @negation-before-verb
    remote-condition.2:
      say: L2 若=if:若@remote-condition-with(若) | S2 [ 您=you:您+POLITE ] | V2 未能=fail-to | T2@detail-between-verbs 按时=on-time | V2b 偿还=repay | O2 贷款=loan ， | V 将=FUTURE 产生=arise>accrue | O@existing-thing-after-verb 额外=additional 利息=interest-money 。
      also:
        - S2 L2 V2 T2 V2b O2 ， V O
        - 若您未能按时偿还贷款，将额外产生利息
      not: 若 您 未能 > 应该 您 未能 / 是否 您 未能 @remote-condition-with(若) / 若 您 失败 @word-for-this-sense(未能,失败)
    remote-condition.3:
      say: L2 万一=if+unlikely>unlikely+case@remote-condition-with(万一) | V2 发生=happen>dispute | O2@existing-thing-after-verb 争议=dispute ， | X@marker-before-verb(将) 将=FUTURE | E 由=by 独立=independent 专家=expert | V 调解=mediate 。
      also:
        - 万一发生争议，独立专家将调解
        - L2 O2 V2 ， X E V
        - 万一发生争议，由独立专家调解
      not: 万一 发生 争议 > 万一 被 发生 争议 @word-not-needed(被) / 发生 争议 万一 / 发生 万一 争议 @linker-first
    remote-condition.4:
      say: L2 如=if:如@remote-condition-with(如) | M2@coverb-before-verb(对) 对=about:对 画作=painting:画作 [ 的=POSSESSIVE ] 真伪=authenticity:真伪 | V2 产生=arise | O2 [ 任何=any ] 疑问=doubt-noun ， | S 我方=we:我方 | X@marker-before-verb(将) 将=FUTURE | M 全额=whole:全+amount:额>whole+price | V 退款=refund-verb:退款 。
      also: M2 L2 V2 O2 ， S X M V
    remote-condition.5:
      say: L2 倘若=if:倘若@remote-condition-with(倘若) | S2 买方=buyer | V2 退出=withdraw | O2 [ 交易=sale:交易 ] ， | X@marker-before-verb(将) 将=FUTURE | M 不可撤销=irrevocably 地=ADVERBIAL | V 丧失=forfeit | O [ 其=their:其 ] 定金=deposit 。
      also:
        - S2 L2 V2 O2 ， X M V O
        - L2 V2 O2 ， S2 X M V O
        - (L2 S2) V2 O2 ， O X M V
        - 倘若买方退出交易，其将不可撤销地丧失定金
    story.1:
      say: O2 把=OBJECT 猫=cat | V2 托付=leave-behind:托付 | R2 给=to:给 米娅=mia | L2 之前=before ， | S 席尔瓦先生=mr-silva | V 递=hand-verb | R 给=to:给 她=she | O 一份=one+CLASSIFIER 详细=detailed 的=ATTRIBUTIVE 合同=contract 。
    story.2:
      say: S 该=this:该 猫=cat | V 有权=entitled | Vb 使用=use:使用 | O 沙发=sofa ， | S2 您=you:您+POLITE | V2 有义务=obliged | T2@detail-between-verbs 于=at:于 五=five 点=oclock | V2b 供应=serve:供应 | O2 早餐=breakfast:早餐 。
      clauses: 2=main
    story.3:
      say: L2 若=if:若 | S2 您=you:您+POLITE | V2 未能=fail-to | V2b 醒来=wake-up+DIRECTIONAL ， | S 该=this:该 猫=cat | X@marker-before-verb(将) 将=FUTURE | T 即刻=immediately:即刻>without+delay | V 表达=express | O 其=its:其 不满=grievance 。
    story.4:
      say: S 米娅=mia | M 勤勤恳恳=diligently 地=ADVERBIAL | V 照办=obey:照办 ， | T2 整整=whole:整整 一周=one+week:周 | V2 都=all:都 没=not:没>never 迟到=late 过=EXPERIENTIAL 。
      clauses: 2=main
    story.5:
      say: S2 席尔瓦先生=mr-silva | V2 回来=return | L2 后=after:后>when-link ， | S 米娅=mia>her 那些=that+PLURAL 大为吃惊=astonished 的=ATTRIBUTIVE 客户=client | V 恳求=beg | O 他=he | Vb 延长=prolong | Ob 合同=contract 。
  questions:
    - 合同要求米娅做什么？ | 五点供应早餐。 | 给花园浇水。 | 每天晚上打电话。
    - 客户为什么希望合同延续下去？ | 米娅终于守时了。 | 米娅降价了。 | 他们喜欢逗猫。

research:
  title: 研究
  patterns:
    to-what-extent:
      name: 说某事在多大程度上成立
      shape: S 在 多大 程度 上 V O
      notes: extent-with(程度) fixed-pair(在,上) question-word-in-place
    denying-an-inference:
      name: 否定草率的结论
      shape:
        - … ， 并 不 意味着 S V
        - … ， 并 不 能 证明 S V
      notes: deny-inference-with(并不意味着) content-after-verb
  sentences:
    to-what-extent.1:
      say: S 该=this:该 研究=study-noun | V 考察=examine | S2 睡眠=sleep-noun 不足=lack-noun | M2 [ 在=at>to ] 多大=how+big 程度=extent@extent-with(程度) 上=on:上 | V2 影响=affect | O2 认知=cognitive [ 能力=ability ] 。
      clauses: 2=O
      not: 多大 程度 上 > 多大 程度 里 @fixed-pair(在,上) / 多么 程度 上 @word-for-this-sense(多大,多么) / 多大 上 程度 @word-after-noun(上)
    to-what-extent.2:
      say: S 我们=we | T 尚=yet:尚@literary-form(尚) | V 不=not 清楚=clear:清楚>know | S2 噪声=noise:噪声 | M2 [ 在=at>to ] 多大=how+big>which 程度=extent@extent-with(程度) 上=on:上 | V2 妨碍=hinder | O2 鲸鱼=whale [ 之间=between ] [ 的=ATTRIBUTIVE ] 交流=communication 。
      clauses: 2=O
      also: S2 M2 V2 O2 ， S T V
      not: 在 多大 程度 上 妨碍 > 妨碍 在 多大 程度 上 @manner-before-verb / 到 多大 程度 上 妨碍 / 在 多大 程度 里 妨碍 @fixed-pair(在,上)
    to-what-extent.3:
      say: S 假说=hypothesis | M2@manner-before-verb 在=at>to 多大=how+big 程度上=extent+on@extent-with(程度) | V2 可以=can:可以 检验=test-verb ， | L 就=then:就>only | M 在=at>to 多大=how+big 程度上=extent+on@parallel-halves | C 有用=useful 。
      also: 假说可以在多大程度上检验，就在多大程度上有用
    to-what-extent.4:
      say: S 我=i | V 低估=underestimate 了=PERFECTIVE | S2 自身=own:自身 成见=preconception | V2 [ 可能=may>can ] 扭曲=skew | O2 结果=result | L2 的=RELATIVE | O 程度=degree@extent-with(程度) 。
      clauses: 2=in-O
    to-what-extent.5:
      say: S 您的=your:您的+POLITE 预报=forecast:预报 准确性=accuracy | M [ 在=at>to ] 多大=how+big>which 程度=extent@extent-with(程度) 上=on:上 | V 取决于=depend | O 当地=local [ 的=ATTRIBUTIVE ] 气象=meteorological 数据=data ？
      also:
        - M ， S V O
        - 您的预报的准确性在多大程度上取决于当地气象数据
      not: 在 多大 程度 上 取决于 > 取决于 在 多大 程度 上 @manner-before-verb / 到 多大 程度 上 取决于 @fixed-pair(在,上) / 在 多么 程度 上 取决于 @word-for-this-sense(多大,多么)
    denying-an-inference.1:
      say: S2 两件事=two+matter>two+thing | V2 相关=correlation:相关 ， | V [ 并=EMPHASIS ] 不{bú}=not 意味着=mean@deny-inference-with(并不意味着) | S3 一件=one+CLASSIFIER | V3 导致=cause:导致 [ 了=PERFECTIVE ] | O3 另一件=other+CLASSIFIER 。
      clauses: 2=S 3=O
      not: 并 不{bú} 意味着 > 不{bú} 并 意味着 @word-before-word(并,不) / 并 没 意味着 @negation-with(不) / 并 不{bú} 意思 @word-for-this-sense(意味着,意思)
    denying-an-inference.2:
      say: S2 知名=eminent 教授=professor | V2 支持=support | O2 某个=some+CLASSIFIER 理论=theory ， | V [ 并=EMPHASIS ] 不{bú}=not 代表=mean:代表@deny-inference-with(并不代表) | S3 [ 它=it ] | C3 [ 就=EMPHASIS ] 正确=correct 。
      clauses: 2=S 3=O
      also: 知名教授支持某个理论，并不就代表它正确
      not: 并 不{bú} 代表 > 不{bú} 并 代表 @word-before-word(并,不) / 并 没 代表 / 并 别 代表 @negation-with(不)
    denying-an-inference.3:
      say: S 变化=change-noun | C 几乎=almost 难以察觉=imperceptible ， | L2 但=but:但 | S2 [ 这=this ] | V2 [ 并=EMPHASIS ] 不=not 等于=follow-logically:等于@deny-inference-with(并不等于) | S3 我们=we | V3 可以=can:可以 忽视=ignore | O3 [ 它=it ] 。
      clauses: 2=main 3=O2
      also: S2 S C ， L2 V2 S3 V3 O3
    denying-an-inference.4:
      say: P2 在=at 这里=here | V2 发现=discover>find | O2 这些=this+PLURAL 文物=artifact ， | V [ 并=EMPHASIS ] 不能=not+can 证明=prove@deny-inference-with(并不能证明) | S3 [ 它们=they:它们 ] | V3 产自=make:产+from:自 | P3 此地=here:此地 。
      clauses: 2=S 3=O
      also:
        - O2 P2 V2 ， V S3 V3 P3
        - 在此地发现这些文物，并不能证明它们产自这里
    denying-an-inference.5:
      say: M 仅凭=only+by>from 如此=such:如此 单薄=meager 的=ATTRIBUTIVE 证据=evidence ， | V 无法=can+not@deny-inference-with(无法断定) 断定=conclude | S2 这种=this+kind:种 食品添加剂=food-additive | C2 无害=harmless 。
      clauses: 2=O
      also:
        - 无法仅凭如此单薄的证据断定这种食品添加剂无害
        - 证据如此单薄，无法断定这种食品添加剂无害
      not: 无法 断定 > 断定 无法 @helper-before-verb / 无法 断定 过 @word-not-needed(过) / 不 无法 断定 @single-negative(无法)
      notes: left-unsaid
    story.1:
      say: S 妮娜=nina | V 在=PROGRESSIVE 测量=measure | S2 颜色=color | M2 在=at>to 多大=how+big 程度=extent 上=on:上 | V2 影响=influence-verb | O2 蜜蜂=bee 的=POSSESSIVE 行为=behavior 。
      clauses: 2=O
    story.2:
      say: S 结果=result | V 看似=seem:看似 | C 十分=very:十分 明确=unequivocal ， | L2 因为=because | S2 几乎=almost 每只=every+CLASSIFIER 蜜蜂=bee | V2 都=all:都 飞向=fly+toward | P2@destination-after-verb 萨拉=sara 家=home 篱笆=fence 旁边=next-to 的=ATTRIBUTIVE 蓝花=blue+flower 。
    story.3:
      say: S2 它们=they:它们 | V2 聚集=gather | P2@destination-after-verb 在=at 那里=there ， | V 并=EMPHASIS 不能=not+can 证明=prove | S3 它们=they:它们 | V3 更喜欢=prefer | O3 蓝色=blue 。
      clauses: 2=S 3=O
    story.4:
      say: X@comment-first 原来=turn-out ， | S 萨拉=sara 年幼=young:年幼>small 的=ATTRIBUTIVE 女儿=daughter | T 一直=constantly:一直 在=PROGRESSIVE | M 偷偷=surreptitiously | R 给=to:给 蜜蜂=bee | V 喂=feed>serve | O 糖水=sugar+water 。
    story.5:
      say: S 妮娜=nina | V 修改=revise 了=PERFECTIVE | O 研究方法=methodology ， | L2 并=and:并 | P2 在=in:在 发表=publish:发表 的=RELATIVE 文章=article 中=in:中 | V2 感谢=thank 了=PERFECTIVE | O2 她=she>her 最=most 年轻=young 的=ATTRIBUTIVE 同事=colleague 。
      clauses: 2=main
  questions:
    - 蜜蜂为什么聚集在篱笆旁边？ | 有个孩子给它们喂糖水。 | 它们更喜欢蓝色的花。 | 那里没有风。
    - 妮娜在文章中感谢了谁？ | 萨拉的女儿。 | 她的教授。 | 席尔瓦先生。

diplomacy:
  title: 外交辞令
  patterns:
    softened-disagreement:
      name: 委婉地表示异议
      shape:
        - 恕我直言 ， S 是否 有些 C ？
        - 也许 … ， 不过 S 似乎 V
      notes: soften-with(是否) soften-with(似乎) fixed-expression(恕我直言)
    tactful-refusal:
      name: 得体地拒绝
      shape:
        - … ， 但 S 恐怕 只能 V
        - 很 遗憾 ， S 无法 V O
      notes: tactful-refusal-with(恐怕) tactful-refusal-with(无法)
  sentences:
    softened-disagreement.1:
      say: X@comment-first 恕我直言=with-all-due-respect@fixed-expression(恕我直言) ， | S 这个=this+CLASSIFIER 策略=tactic | Xb 是否=whether@soften-with(是否) | V [ 会=may:会 ] | C 有些=somewhat 适得其反=counterproductive ？
      also:
        - X ， Xb S V C
        - 恕我直言，这个策略会有些适得其反吗
        - 恕我直言，这个策略是否会适得其反
      not: 有些 适得其反 > 一些 适得其反 @word-for-this-sense(有些,一些) / 适得其反 有些 @word-before-word(有些,适得其反) / 有些 适得其反 吗 @word-not-needed(吗)
    softened-disagreement.2:
      say: S 我=i | V 理解=understand:理解 | O 你的=your 懊恼=frustration ， | L2 不过=but:不过 | S2 他=he | X2 未必=not+certain@soften-with(未必) | V2 [ 是=be ] 出于=because-of:出于>act | O2 恶意=malice 。
      clauses: 2=main
      also: O S V ， L2 S2 X2 V2 O2
      not: 未必 是 出于 恶意 > 是 出于 未必 恶意 @adverb-before-verb / 未必 是 恶意 出于 @word-before-noun(出于) / 未必 是 出来 恶意 @word-for-this-sense(出于,出来)
    softened-disagreement.3:
      say: S 你=you | X 很可能=quite-possibly | C 是对的=be+right-person ， | L2 不过=but:不过 | S2 语气=tone 缓和=conciliatory 一些=some>more ， | X2@adverb-before-verb 会不会=may:会+not@soften-with(会不会) | R2 对=to:对 我们=we | C2 更=more 有帮助=helpful>help ？
      clauses: 2=main
      also:
        - (S X) C ， L2 (S2 X2 R2 / S2 R2 X2 / X2 S2 R2) C2
        - 你很可能是对的，不过缓和一些语气，会不会对我们更有帮助
        - 你很可能是对的，不过缓和语气会不会对我们更有帮助
        - 你很可能是对的，不过语气更缓和一些，会不会对我们有帮助
        - 你很可能是对的，不过语气更缓和一些，对我们会不会有帮助
        - 你很可能是对的，不过语气更缓和，会不会对我们有帮助
        - 你很可能是对的，不过语气缓和一些，会不会更有帮助
    softened-disagreement.4:
      say: S 我们=we 对=to:对 此事=this+matter 的=ATTRIBUTIVE 看法=opinion>see | C 略有=slightly:略+have@soften-with(略有) 不同=different>differently ， | L2 因为=because | S2 盈利=profitability | V2 并非=not+be | C2 我们=we>our 唯一=sole 的=ATTRIBUTIVE 关注点=concern 。
      also:
        - L2 S2 V2 C2 ， S C
        - 我们对此事的看法略有不同，因为盈利并非我们的唯一关注点
        - 因为盈利并非我们的唯一关注点，我们对此事的看法略有不同
        - 对此事，我们的看法略有不同，因为盈利并非我们唯一的关注点
        - 我们对此事看法略有不同，因为盈利并非我们唯一的关注点
        - 我们对此事略有不同的看法，因为盈利并非我们唯一的关注点
    softened-disagreement.5:
      say: X@comment-first 也许=perhaps | S [ 是=be+FOCUS ] 我=i | V 弄错=mistaken 了=PERFECTIVE ， | L2 但=but:但 | S2 这些=this+PLURAL 数字=figure-number | X2 似乎=seem:似乎@soften-with(似乎) | V2 不足以=not+suffice 证实=substantiate | O2 您的=your:您的+POLITE 说法=claim-noun 。
      clauses: 2=main
      also:
        - X S V ， L2 X2 S2 V2 O2
        - 我也许是弄错了，但这些数字似乎不足以证实您的说法
      not: 似乎 不足以 证实 > 不足以 证实 似乎 / 不足以 似乎 证实 @adverb-before-verb / 相似 不足以 证实 @word-for-this-sense(似乎,相似)
    tactful-refusal.1:
      say: M 非常=very:非常 | V 感谢=thank>appreciate | O 您=you:您+POLITE>your 慷慨=generous 的=ATTRIBUTIVE 提议=proposition ， | L2 但=but:但>although | S2 [ 我=i ] | X2 恐怕=afraid:恐怕>regret@tactful-refusal-with(恐怕) | V2 只能=only+can>must 谢绝=decline 。
      clauses: 2=main
      also:
        - M V O ， L2 X2 S2 V2
        - S2 M V O ， L2 X2 V2
        - 非常感谢您的慷慨提议，但我恐怕只能谢绝
        - 非常感谢您的慷慨提议，但恐怕我只能谢绝
        - 我非常感谢您的慷慨提议，但恐怕只能谢绝
        - 很感谢您慷慨的提议，但我恐怕只能谢绝
        - 很感谢您的慷慨提议，但我恐怕只能谢绝
        - 很感谢您慷慨的提议，但恐怕我只能谢绝
        - 很感谢您的慷慨提议，但恐怕我只能谢绝
        - 我很感谢您慷慨的提议，但恐怕只能谢绝
        - 我很感谢您的慷慨提议，但恐怕只能谢绝
        - O S2 M V ， L2 X2 V2
      not: 恐怕 > 可怕 @word-for-this-sense(恐怕,可怕) / 恐惧 @word-for-this-sense(恐怕,恐惧) / 很 恐怕 @word-not-needed(很)
    tactful-refusal.2:
      say: X@comment-first 很=very 遗憾=regret ， | S 我们=we | T 今年=this+year | V 无法=unable>not+able@tactful-refusal-with(无法) | Vb 资助=subsidize | O 贵方=your:贵方+HONORIFIC@honorific-form(贵方) [ 的=POSSESSIVE ] 艺术节=festival 。
      also:
        - (X ， T S / S X T) V Vb O
        - 很遗憾，我们无法资助贵方今年的艺术节
        - 我们很遗憾无法资助贵方今年的艺术节
        - X ， O S T V Vb
      not: 无法 资助 > 资助 无法 @helper-before-verb / 不 无法 资助 @single-negative(无法) / 无法 资助 过 @word-not-needed(过)
    tactful-refusal.3:
      say: S 你们的=your:你们的+PLURAL 信任=trust-noun | V 让=let+CAUSATIVE>be | O 我=i | C [ 很=very ] 感动=touched ， | L2 不过=but:不过 | S2 [ 我=i ] | X2 还是=nevertheless>prefer@tactful-refusal-with(还是) | V2 不=not 当=act:当 | C2 中间人=intermediary | X2b@fixed-pair(还是,为好) 为好=good>prefer 。
      clauses: 2=main
      also: S V O C ， L2 C2 S2 X2 V2 X2b
    tactful-refusal.4:
      say: S [ 我=i ] | X [ 很=very ] 乐意=gladly | V 编辑=edit | O [ 这部=this+CLASSIFIER ] 选集=anthology ， | L2 只可惜=but+unfortunately@tactful-refusal-with(只可惜) | S2 日程=schedule | T2 [ 已经=already ] | V2 排满=full:排满 了=CHANGE_OF_STATE 。
      clauses: 2=main
      also: O S X V ， L2 S2 T2 V2
      not: 只可惜 > 很 只可惜 @word-not-needed(很) / 被 只可惜 @word-not-needed(被) / 只可惜 地 @word-not-needed(地)
    tactful-refusal.5:
      say: L2 [ 虽然=although ] | S2 我们=we | V2 [ 并=EMPHASIS ] 不=not 排斥=averse | O2 今后=future-adj 合作=collaboration ， | L 但=but:但 | X 很遗憾=very+regret>unfortunately@tactful-refusal-with(很遗憾) ， | S [ 我们=we ] | V 无法=can+not 接受=accept | O 这些=this+PLURAL 条款=terms 。
      also: (L2 S2) V2 O2 ， L (X ， S V O / S X V O / X ， O S V)
    story.1:
      say: S 奥马尔=omar | V 自认为=self+consider-regard | C 是=be 吉他=guitar 大师=virtuoso ， | V2 主动提出=offer:主动提出 | T2@detail-between-verbs 每晚=every+evening | P2@detail-between-verbs 到=to>in 汤姆=tom 的=POSSESSIVE 餐厅=restaurant | V2b 演奏=play-music 。
      clauses: 2=main
    story.2:
      say: A@topic-first 你的=your 好意=good+intention>offer-noun | S 我=i | V 心领=appreciate:心领>value-verb@tactful-refusal-with(心领) 了=PERFECTIVE ， | L2 可=but:可>although | S2 我=i | V2 实在=really:实在 不忍心=can+not | V2b 占用=take:占用>deprive | O2 你=you>your 陪伴=companionship 家人=family 的=ATTRIBUTIVE 时间=time 。
      clauses: 2=main
    story.3:
      say: S 你=you | C 真=really:真 体贴=thoughtful ， | L2 不过=but:不过 | S2 你=you | X2 也许=perhaps | M2 稍微=slightly | V2 高估=overestimate 了=PERFECTIVE | O2 我们的=our 牺牲=sacrifice 。
      clauses: 2=main
    story.4:
      say: S 汤姆=tom | T 终于=finally | V 坦白=confess ， | S2 奥马尔=omar 那些=that+PLURAL 忧伤=melancholy 的=ATTRIBUTIVE 歌=song | T2 曾经=once-formerly>once | O2 把=OBJECT 两位=two+CLASSIFIER 顾客=customer | V2 唱哭=sing+cry 了=PERFECTIVE 。
      clauses: 2=O
    story.5:
      say: T 如今=now:如今 | S 奥马尔=omar | Tb 只=only 在=at 打烊时间=closing-time | V 演奏=play-music ， | S2 客人=guest | T2 几分钟=a-few+minute 内=within:内 | V2 就=then:就 散去=disperse 了=PERFECTIVE 。
      clauses: 2=main
  questions:
    - 汤姆起初为什么拒绝？ | 奥马尔的歌曾把顾客唱哭。 | 奥马尔要价太高。 | 餐厅太小。
    - 奥马尔如今什么时候演奏？ | 打烊的时候。 | 午饭的时候。 | 只在有人过生日的时候。

literature:
  title: 文学
  patterns:
    setting-a-scene:
      name: 描绘场景
      shape:
        - P V 着 S
        - P ， S V
      notes: place-first lasting-state(着) new-subject-last
    foreshadowing:
      name: 暗示后来的事
      shape:
        - S 哪里 知道 ， S 竟 会 V
        - 多年 以后 ， S 将 V
      notes: foreshadow-with(将) foreshadow-with(竟会) time-from-context
  sentences:
    setting-a-scene.1:
      say: S 湖水=lake:湖水 | P 在=in:在 月光=moonlight 下=under:下 | V 波光粼粼=shimmer:波光粼粼 ， | P2 山谷=valley 里=in:里>through | V2@verb-before-new-subject 回荡=echo-verb 着=DURATIVE@lasting-state(着) | S2@new-subject-last 远处=distant:远处 的=ATTRIBUTIVE 钟声=bell+noise:声 。
      clauses: 2=main
      also:
        - P ， S V ， P2 V2 S2
        - 月光下湖水波光粼粼，远处的钟声在山谷里回荡着
        - 月光下湖水波光粼粼，远处的钟声在山谷里回荡
        - 月光下湖水波光粼粼，山谷里回荡着远处的钟声
        - 月光下湖水波光粼粼，远处的钟声回荡在山谷里
        - 湖水在月光下波光粼粼，远处的山谷里回荡着钟声
        - 月光下的湖水波光粼粼，远处钟声在山谷里回荡
        - 湖水在月光下波光粼粼，山谷里远处的钟声回荡着
    setting-a-scene.2:
      say: P 果园=orchard 尽头=end | V@verb-before-new-subject 立=stand:立 着=DURATIVE@lasting-state(着) | S@new-subject-last 一栋=one+CLASSIFIER 简朴=austere 的=ATTRIBUTIVE 房子=house ， | S2 木楼梯=wooden+staircase | C2 摇摇欲坠=rickety 。
      clauses: 2=main
      also:
        - 果园尽头立着一栋木楼梯摇摇欲坠的简朴房子
        - 果园的尽头立着一栋简朴房子，木楼梯摇摇欲坠
      not: 果园 尽头 立 着 > 果园 尽头 着 立 @marker-after-verb(着) / 果园 尽头 正在 立 @lasting-state(着) / 立 着 果园 尽头 @place-first
    setting-a-scene.3:
      say: P 屋外=outside-adv:屋外 | V@verb-before-new-subject 刮=blow 着=DURATIVE@progressive-with(着) | S@new-subject-last 狂风=gale ， | P2 屋内=inside-adv:屋内 | S2 旅人们=traveler+PLURAL | M2 围着=around:围着 摇曳=flicker:摇曳 [ 的=ATTRIBUTIVE ] 烛火=candle:烛火 | V2 挤作一团=huddle 。
      clauses: 2=main
      also:
        - P S V ， P2 S2 M2 V2
        - 屋外刮着狂风，屋内的旅人们围着摇曳烛火挤作一团
        - P V S ， P2 S2 V2 ， M2
      not: 刮 着 狂风 > 着 刮 狂风 / 刮 狂风 着 @marker-after-verb(着) / 刮 着 是 狂风 @word-not-needed(是)
    setting-a-scene.4:
      say: P 沉睡=sleep:沉睡 的=ATTRIBUTIVE 小镇=town 高处=high+place:处>over ， | S 一只=one+CLASSIFIER 孤零零的=solitary+ATTRIBUTIVE 猫头鹰=owl | V 栖息=perch | Pb@destination-after-verb 在=at@place-marker(在) 华丽的=ornate+ATTRIBUTIVE 铁艺=iron:铁艺 阳台=balcony 上=on:上 。
      also:
        - 一只孤零零的猫头鹰栖息在沉睡的小镇高处华丽的铁艺阳台上
        - 沉睡小镇的高处，一只孤零零的猫头鹰栖息在华丽的铁艺阳台上
        - 沉睡的小镇高处，孤零零的一只猫头鹰栖息在华丽的铁艺阳台上
        - 一只孤零零的猫头鹰栖息在沉睡小镇高处的华丽的铁艺阳台上
    setting-a-scene.5:
      say: S 潮水=tide | V [ 正在=PROGRESSIVE ] 退去=ebb ， | P2 空荡荡=empty:空荡荡 的=ATTRIBUTIVE 港口=harbor | V2@verb-before-new-subject 弥漫=teem:弥漫>smell 着=DURATIVE@lasting-state(着) | S2@new-subject-last 咸味=salty+smell-noun:味>salt 。
      clauses: 2=main
      also:
        - S V ， S2 V2 P2
        - 潮水正在退去，港口空荡荡的，弥漫着咸味
        - 潮水正在退去，港口空荡荡，弥漫着咸味
      not: 弥漫 着 咸味 > 着 弥漫 咸味 / 弥漫 咸味 着 @marker-after-verb(着) / 弥漫 着 从 咸味 @word-not-needed(从)
    foreshadowing.1:
      say: S 她=she | V 哪里=where>not@rhetorical-question 知道=know ， | S2 这件=this+CLASSIFIER 小事=trifle | V2 [ 竟=unexpected:竟@foreshadow-with(竟会) ] 会=FUTURE 改变=change | O2 她=she>her 一生=life:一生 [ 的=POSSESSIVE 走向=course-direction ] 。
      clauses: 2=O
      also:
        - 她哪里知道，这件小事竟会改变她的一生走向
        - 她哪里知道，这件小事竟会改变一生的走向
        - 她哪里会知道，这件小事竟改变她一生的走向
        - 她哪里知道，这件小事竟会改变她的一生
      not: 竟 会 改变 > 改变 竟 会 @helper-before-verb / 会 改变 竟 @adverb-before-verb / 竟 会 改变 过 @word-not-needed(过)
    foreshadowing.2:
      say: T 多年=many+year 以后=later ， | S 他=he | V 将会=FUTURE@foreshadow-with(将会) 想起=remember:想起 | O 她=she>her 难以捉摸=inscrutable 的=ATTRIBUTIVE 笑容=smile-noun ， | L2 [ 并=and:并 ] | T2 终于=finally | V2 明白=understand | O2 其中的=its:其中的 含义=meaning 。
      clauses: 2=main
      also:
        - S T V O ， L2 T2 V2 O2
        - 多年以后，他将会想起她难以捉摸的笑容，并终于明白了其中的含义
      not: 多年 以后 > 以后 多年 了 @word-after-noun(以后) / 多年 后来 @word-for-this-sense(以后,后来) / 多年 后面 @word-for-this-sense(以后,后面)
    foreshadowing.3:
      say: T 当时=at-that-time | S 我们=we 谁也=anyone+also>nobody | V 没=not:没 料到=suspect:料到 ， | S2 那场=that+CLASSIFIER 细雨=gentle:细+rain | V2 [ 竟=unexpected:竟@foreshadow-with(竟) ] 预示=herald [ 着=DURATIVE ] | O2 百年一遇=century+once 的=ATTRIBUTIVE 洪水=flood 。
      clauses: 2=O
      also:
        - 我们当时谁也没料到，那场细雨竟预示着百年一遇的洪水
        - 我们谁也没料到，当时那场细雨竟预示着百年一遇的洪水
        - 当时谁也没料到，那场细雨竟预示着百年一遇的洪水
      not: 谁也 没 料到 > 谁也 料到 @negative-concord(谁也) / 谁也 不{bú} 料到 @past-negation-with(没) / 没 谁也 料到 @word-before-word(谁也,没)
    foreshadowing.4:
      say: S 那=that>it | V [ 将=FUTURE@foreshadow-with(将) ] 是=be | T2 两家=two+family:家 决裂=rift 之前=before | S2 她们=they:她们+FEMININE>their | V2 共度=together+spend-time | L2 的=RELATIVE | C 最后=last 一个=one+CLASSIFIER 夏天=summer 。
      clauses: 2=in-C
      also:
        - S V S2 T2 V2 L2 C
        - T2 ， S V S2 V2 L2 C
    foreshadowing.5:
      say: S 时间=time | X 终将=eventually:终将+FUTURE@foreshadow-with(终将) | V 证明=prove>vindicate | O 我=i 是对的=be+right-person>vindicate ， | L2 但=but:但 | T2 那晚=that+evening | S2 我的=my 警告=warning | V2 [ 只=only ] 换来=receive:换来 [ 了=PERFECTIVE ] | O2 嘲笑=derision 。
      clauses: 2=main
      also:
        - S X V O ， L2 S2 T2 V2 O2
        - 时间终将证明我的警告是对的，但那晚我只换来了嘲笑
    story.1:
      say: P 河面=river:河面 上=on:上>over | V@verb-before-new-subject 笼罩=lie:笼罩 着=DURATIVE | S@new-subject-last 雾气=fog:雾气 ， | S2 一个=one+CLASSIFIER 落寞=forlorn 的=ATTRIBUTIVE 身影=figure-person | V2 坐=sit 着=DURATIVE | V2b 等=wait | O2 末班车=last+bus 。
      clauses: 2=main
    story.2:
      say: S 那=that>it | V 是=be | C 利奥=leo ， | X2@marker-before-verb(正) 正=PROGRESSIVE | M2 为=for>about 那部=that+CLASSIFIER 已=already:已 被=PASSIVE 九家=nine+CLASSIFIER 出版社=publisher 退稿=reject:退稿 的=RELATIVE 小说=novel | V2 发愁=brood 。
      clauses: 2=main
    story.3:
      say: S 他=he | O 把=OBJECT 手稿=manuscript | V 留=leave-behind:留 | P@destination-after-verb 在=at 了=PERFECTIVE 长椅=bench 上=on:上 ， | V2 殊不知=not+know@foreshadow-with(殊不知) | T3 不出=within:不出 一周=one+week:周 | S3 它=it | V3 就=then:就 会=FUTURE 回来=return 。
      clauses: 2=main 3=O2
    story.4:
      say: S 公交车=bus 司机=driver | V 捡到=find:捡到 | O 手稿=manuscript>it ， | T2 连夜=overnight | V2 读完=read+finish:完 ， | L3 又=and:又 | V3 交=hand-verb:交 | R3 给=to:给 了=PERFECTIVE 当=act:当 编辑=editor 的=RELATIVE 女儿=daughter 。
      clauses: 2=main 3=main
    story.5:
      say: S 手稿=manuscript>it | V 回来=return 了=PERFECTIVE ， | V2 还=also:还 附有=with:附有 | O2 一份=one+CLASSIFIER 合同=contract ， | O2b 以及=and:以及 司机=driver 催要=demand:催要 续集=sequel 的=RELATIVE 字条=note 。
      clauses: 2=main
  questions:
    - 利奥把手稿留在了哪里？ | 长椅上。 | 公交车上。 | 图书馆里。
    - 那位编辑是谁？ | 司机的女儿。 | 司机的妻子。 | 米娅的一个朋友。

layers:
  title: 层层嵌套
  patterns:
    nested-clauses:
      name: 把一层意思套进另一层
      shape: S V ， S V 的 … V O
      notes: nested-clauses relative-before-noun content-after-verb
    the-aside:
      name: 插一句题外话
      shape:
        - S ， 不得不说 ， V …
        - 不得不说 ， S V …
      notes: aside-after-phrase comment-first
  sentences:
    nested-clauses.1:
      say: S 我=i | V 怀疑=suspect ， | V3 卖给=sell+to | R3 我们=we | O3 这座=this+CLASSIFIER 古董钟=antique+clock:钟 | L3 的=RELATIVE@nested-clauses | S2 那个人=that+person>man | V2 编造=fabricate 了=PERFECTIVE | O2 它的=its [ 全部=whole:全部 ] 来历=origin 。
      clauses: 2=O 3=in-S2
      not: 的 那个人 > 那个人 的 @relative-before-noun / 谁 那个人 / 地 那个人 @relative-with(的)
    nested-clauses.2:
      say: S 策展人=curator | V 承认=admit ， | S3 博物馆=museum | V3 买下=buy+RESULTATIVE | L3 的=RELATIVE@nested-clauses | S2 花瓶=vase | V2 是=be | C2 仿制品=copy-imitation 。
      clauses: 2=O 3=in-S2
      not: 博物馆 买下 的 花瓶 > 花瓶 的 博物馆 买下 @relative-before-noun / 博物馆 买下 花瓶 @word-needed(的) / 博物馆 买下 它 的 花瓶 @word-not-needed(它)
    nested-clauses.3:
      say: S 你=you | V 知道=know | T3 昨天=yesterday | S3 卡车=truck | V3 相撞=collide | L3 的=RELATIVE@nested-clauses | S2 [ 那些=that+PLURAL ] 司机=driver | L2 是否=whether@indirect-question-with(是否) | T2 还=still | V2 在=be:在 | P2 医院=hospital | X 吗=QUESTION ？
      clauses: 2=O 3=in-S2
      also:
        - T3 S3 V3 L3 S2 L2 T2 V2 P2 ， S V X
        - 你知道那些昨天卡车相撞的司机是否还在医院吗
        - 你知道昨天那些卡车相撞的司机是否还在医院吗
        - 你知道昨天相撞的那些卡车司机是否还在医院吗
        - S V S3 T3 V3 L3 S2 L2 T2 V2 P2 X
        - 你知道昨天卡车相撞的那些司机还在医院吗
        - 你知道那些昨天卡车相撞的司机还在医院吗
    nested-clauses.4:
      say: S 我=i | C 很=very 高兴=glad ， | S3 编辑=editor | V3 认为=consider-regard | C3 多余=superfluous | L3 的=RELATIVE@nested-clauses | S2 那一章=that+chapter | V2 成=become:成 了=PERFECTIVE | C2 读者=reader 的=POSSESSIVE 最爱=favorite:最爱 。
      clauses: 2=O 3=in-S2
      also:
        - S3 V3 C3 L3 S2 V2 C2 ， S C
        - 我很高兴，编辑认为多余的那一章成读者的最爱了
        - 很高兴，我的编辑认为多余的那一章成了读者最爱
        - 很高兴，编辑认为多余的那一章成了读者的最爱
        - 我很高兴，编辑认为多余的那一章成了读者最爱
    nested-clauses.5:
      say: S 医生=doctor | V 警告=warn [ 说=say>that-clause ] ， | V3 睡=sleep:睡 得{de}=LINKER | M3 太=too 少=little-amount | L3 的=RELATIVE@nested-clauses | S2 人=person>people | X2 更=more 容易=prone | V2 感染=infection 。
      clauses: 2=O 3=in-S2
      also:
        - 医生警告说，人睡得太少更容易感染
        - 医生警告说，睡得太少，人更容易感染
      not: 睡 得 太 少 的 人 > 人 谁 睡 得 太 少 @relative-with(的) / 人 的 睡 得 太 少 @relative-before-noun / 睡 的 太 少 得 人 @word-for-this-sense(得,的)
    the-aside.1:
      say: S 这个=this+CLASSIFIER 决定=decision ， | X@aside-after-phrase 不得不说=must+say@fixed-expression(不得不说) ， | V 做=make 得{de}=LINKER | M 太=too 仓促=quickly:仓促 ， | L2 [ 而且=and:而且 ] | V2 未经=without:未经 | O2 [ 任何=any ] 协商=consultation 。
      clauses: 2=main
      also: X ， S V M ， L2 V2 O2
      not: 不得不说 > 它 不得不说 @word-not-needed(它) / 不得不 被 说 / 被 不得不说 @fixed-expression(不得不说)
    the-aside.2:
      say: S 我=i>my 哥哥=older-brother ， | X2@comment-first 顺便说一句=incidentally@extra-information ， | S2 他=he | V2 痛恨=abhor | O2 长篇大论=long+speech ， | X [ 居然=unexpected:居然 ] | V 讲=speak:讲 了=PERFECTIVE | T 将近=almost:将近 两个=two+CLASSIFIER 小时=hour 。
      clauses: 2=main
      also:
        - S X V T ， X2 ， S2 V2 O2
        - X2 ， S V2 O2 ， S2 X V T
        - 我哥哥，顺便说一句，痛恨长篇大论，居然讲了将近两个小时
        - 顺便说一句，我哥哥痛恨长篇大论，居然讲了将近两个小时
    the-aside.3:
      say: S 那条=that+CLASSIFIER 山路=mountain+road ， | X@aside-after-phrase 您=you:您+POLITE 大概=probably 还=still 记得=remember@extra-information ， | T 冬天=winter | V [ 是=be ] | C 出了名=notoriously 的=ATTRIBUTIVE 凶险=treacherous 。
      also:
        - X ， (S T) V C
        - (S T) V C ， X
        - 您大概还记得，冬天的那条山路是出了名凶险
        - 那条山路，您大概记得，冬天是出了名的凶险
        - 您大概记得，那条山路冬天是出了名的凶险
      not: 您 大概 还 记得 > 作为 您 大概 还 记得 @word-not-needed(作为) / 您 大概 记得 还 @frequency-before-verb / 您 大概 还 记得 过 @word-not-needed(过)
    the-aside.4:
      say: S 她=she>her 和=and 母亲=mother:母亲 ， | X@aside-after-phrase 毫不夸张地说=not+exaggerate@fixed-expression(毫不夸张地说) ， | Xb [ 简直=really:简直 ] | V 像=like-similar>resemblance 得{de}=LINKER | M 不可思议=uncanny 。
      also: (X ， S / S ， X ，) (Xb V) M
    the-aside.5:
      say: S 我们的=our 方法=method ， | L2 如果=if@extra-information | V2 [ 还=still ] 能=can 称之为=call-name+it | C2 方法=method | L2b [ 的话=if+PART@fixed-pair(如果,的话) ] ， | T 起初=at-first | C 相当=rather 杂乱无章=haphazard 。
      also:
        - T S ， L2 V2 C2 L2b ， C
        - (S T) C ， L2 V2 C2 L2b
        - L2 V2 C2 L2b ， (S T) C
      not: 方法 的话 > 的话 方法 @linker-last / 方法 一样 / 方法 似的 @fixed-pair(如果,的话)
    story.1:
      say: S 利奥=leo | V 担心=worry>fear-verb ， | V3 启发=inspire | O3 他=he | V3b 塑造=create:塑造 | O3b 人物=character-story | L3 的=RELATIVE | S2 那些=that+PLURAL 朋友=friend | V2 会=FUTURE 反感=resent | O2 自己=self>their 在=at 书=book 中=in:中 的=ATTRIBUTIVE 形象=portrait:形象 。
      clauses: 2=O 3=in-S2
    story.2:
      say: S 这部=this+CLASSIFIER 小说=novel ， | X@aside-after-phrase 必须=must 承认=admit ， | O 把=OBJECT 他们=they>their 所有=all 的=ATTRIBUTIVE 怪癖=idiosyncrasy | V 都=all:都 描写=describe 得{de}=LINKER | M 细致入微=in-detail:细致入微 。
    story.3:
      say: X@comment-first 令=make:令+CAUSATIVE 他=he>his 惊慌=consternation 的=NOMINALIZER 是=be ， | S 那位=that+CLASSIFIER 傲慢=haughty 女王=queen 的=POSSESSIVE 原型=model-original 诺瓦克女士=ms-novak | V 要求=demand>ask-request | Vb 见=see:见 | O 他=he 。
    story.4:
      say: S 我=i | V 认为=think:认为 ， | S3 大家=everyone | V3 都=all:都 说=say>call-name | C3 难相处=difficult:难相处 | L3 的=RELATIVE | S2 那位=that+CLASSIFIER 女王=queen ， | V2 是=be | C2 您=you:您+POLITE>your 笔下=write:笔下 唯一=sole 明事理=sensible 的=ATTRIBUTIVE 人物=character-story 。
      clauses: 2=O 3=in-S2
    story.5:
      say: T 随后=then:随后 ， | S 她=she | M 没有=without 半句=word+CLASSIFIER 责备=reproach ， | V 递=hand-verb | R 给=to:给 他=he | O 一张=one+CLASSIFIER 列有=contain:列有 四十=forty 个=CLASSIFIER 错别字=spelling+mistake 的=RELATIVE 清单=list 。
  questions:
    - 诺瓦克女士觉得女王怎么样？ | 明事理。 | 残忍。 | 无趣。
    - 她给了利奥什么？ | 一张错别字清单。 | 一封律师函。 | 一本要签名的书。

near-misses:
  title: 只差一点
  patterns:
    deciding-factor:
      name: 指出起决定作用的因素
      shape:
        - 要不是 … ， S 早就 V 了
        - 若非 … ， S 就 V 了
      notes: were-it-not-with(要不是) literary-form(若非) clause-before-main
    on-the-verge:
      name: 眼看就要发生
      shape:
        - S 正要 V ， …
        - S 濒临 O
        - S 差点 V
      notes: on-the-verge-with(正要) on-the-verge-with(濒临) nearly-with(差点)
  sentences:
    deciding-factor.1:
      say: L2 要不是=if+not+be@were-it-not-with(要不是) | T2 每年=annual | V2 有=exist>be | O2 补贴=subsidy ， | S 剧院=theater | T 早就=long-ago | V 关门=close:关门 | X 了=CHANGE_OF_STATE 。
      also:
        - (S L2) T2 V2 O2 ， T V X
        - 要不是每年补贴，剧院早就关门了
        - 每年有补贴，不然剧院早就关门了
        - 剧院每年有补贴，不然早就关门了
      not: 要不是 > 不然 @word-for-this-sense(要不是,不然) / 不要 是 / 是 不要 @fixed-expression(要不是)
    deciding-factor.2:
      say: L2 要不是=if+not+be@were-it-not-with(要不是) | C2@clause-before-main 您=you:您+POLITE>your 明智=wise 的=ATTRIBUTIVE 忠告=counsel ， | S 我=i | L 就=then:就 | V 签=sign 了=PERFECTIVE | O 那份=that+CLASSIFIER 合同=contract 。
      also:
        - L2 C2 ， O S L V
        - 要不是您的明智忠告，我就签了那份合同
        - 要不是您明智的忠告，我就签那份合同了
        - 要不是您的明智忠告，我就签那份合同了
        - S L2 C2 ， L V O
      not: 我 就 签 > 就 我 签 @linker-after-subject / 所以 我 签 / 但是 我 签 @fixed-pair(要不是,就)
    deciding-factor.3:
      say: L2 要不是=if+not+be@were-it-not-with(要不是) | C2@clause-before-main 每天=daily 洗碗=wash+bowl>wash+dishes [ 这份=this+CLASSIFIER 苦差事=drudgery ] ， | S 我的=my 工作=job | L 就=then:就 | C 完美=perfect | X 了=CHANGE_OF_STATE 。
      also:
        - S L2 C2 ， L C X
        - 要不是洗碗这份苦差事，我的工作就完美了
    deciding-factor.4:
      say: L2 若非=if+not>without@were-it-not-with(若非) | S2 守门员=goalkeeper | C2 异常=unusually>remarkable 敏捷=agility ， | S 我们=we | L 就=then:就 | V 输掉=lose-game+RESULTATIVE | O 决赛=final-match | X 了=CHANGE_OF_STATE 。
      also:
        - L2 S2 C2 ， (S L V X O / (O S) L V X)
        - (L2 S) S2 C2 ， (O L V X / L V (O X))
        - 若非守门员异常敏捷，决赛就输掉了
      not: 若非 > 除非 @word-for-this-sense(若非,除非) / 并非 @word-for-this-sense(若非,并非) / 非但 @were-it-not-with(若非)
    deciding-factor.5:
      say: L2 要不是=if+not+be@were-it-not-with(要不是) | S2 [ 他=he>his ] | C2 胆怯=timidity ， | S 大家=everyone | T 早就=long-ago | V 知道=know | O 他的=his 音乐=music 天分=aptitude | X 了=CHANGE_OF_STATE 。
      also: (L2 S2) C2 ， (S T V (O X) / O S T V X)
    on-the-verge.1:
      say: S2 公司=company | V2 濒临=verge:濒临@on-the-verge-with(濒临) | O2 倒闭=collapse-noun | L2 之际=when-link:之际 ， | S 一位=one+CLASSIFIER 慈善家=philanthropist | R 替=for:替 它=it>its | V 还清=repay:还清>pay 了=PERFECTIVE | O 债务=debt 。
      also:
        - 公司濒临倒闭之际，一位慈善家还清了债务
        - 公司濒临倒闭之际，一位慈善家还清了它的债务
        - 濒临倒闭之际，一位慈善家替公司还清了债务
        - 公司濒临倒闭边缘之际，一位慈善家替它还清了债务
        - 公司濒临倒闭之际，一位慈善家替它还清债务了
      not: 濒临 倒闭 > 倒闭 濒临 @object-after-verb / 濒临 的 倒闭 @verb-takes-direct-object(濒临) / 边缘 倒闭 @on-the-verge-with(濒临)
    on-the-verge.2:
      say: P 这些=this+PLURAL 河流=river:河流 [ 中=in:中 ] | T 曾经=formerly:曾经 | V 满是=teem:满是 | O 鱼类=fish:鱼类 ， | T2 如今=now:如今 | S2 它们=they:它们 | L2 [ 却=but:却 ] | V2 濒临=verge:濒临@on-the-verge-with(濒临) | O2 灭绝=extinction 。
      clauses: 2=main
      also:
        - (P T) V O ， (T2 S2) L2 V2 O2
        - 这些河流中曾经满是如今濒临灭绝的鱼类
        - 曾经这些河流中满是如今濒临灭绝的鱼类
      not: 濒临 灭绝 > 灭绝 濒临 @object-after-verb / 濒临 的 灭绝 @verb-takes-direct-object(濒临) / 附近 灭绝 @on-the-verge-with(濒临)
    on-the-verge.3:
      say: S 我=i | V 正要=about-to:正要>verge@on-the-verge-with(正要) | Vb 训斥=rebuke | O 助理=assistant ， | L2 [ 却=but:却>when-link ] | V2 发现=notice:发现 了=PERFECTIVE | O2 自己的=own 错误=mistake 。
      clauses: 2=main
      also: V Vb O ， S L2 V2 O2
      not: 正要 训斥 > 训斥 正要 @helper-before-verb / 正要 训斥 了 @word-not-needed(了) / 正要 训斥 着 @word-not-needed(着)
    on-the-verge.4:
      say: T 经过=pass>after 多年=many+year [ 的=ATTRIBUTIVE ] 猜测=conjecture ， | S 科学家=scientist | X 即将=about-to:即将>verge@on-the-verge-with(即将) | V 解开=unravel | O [ 这个=this+CLASSIFIER ] 谜团=mystery 。
      also: S T ， X V O
    on-the-verge.5:
      say: V2 听到=hear:听到>news | O2 [ 这个=this+CLASSIFIER ] 消息=news ， | S 她=she | C 兴奋=elated | L3 得{de}=LINKER>so-degree | X3 差点=almost:差点>verge@nearly-with(差点) | V3 哭出来=cry+DIRECTIONAL>tear 。
      also:
        - S V2 O2 ， C L3 X3 V3
        - V2 O2 ， C L3 S X3 V3
    story.1:
      say: S 汤姆=tom | V 眼看就要=about-to:眼看就要>verge | Vb 睡着=fall-asleep 了=CHANGE_OF_STATE ， | S2 他的=his 狗=dog | L2 却=but:却>when-link | M2 歇斯底里=hysterically 地=ADVERBIAL | V2 叫=bark:叫 了=PERFECTIVE 起来=begin:起来 。
      clauses: 2=main
    story.2:
      say: M2@manner-before-verb 怎么=how>no-matter 也=also | V2 安抚不了=unable+calm-verb | O2 它=it>animal ， | S 汤姆=tom>he | X 只好=must:只好 | M 不情愿=reluctantly 地=ADVERBIAL | V 跟着=follow | O 它=it | Vb@verbs-in-time-order 来到=come+to | P 餐厅=restaurant 。
    story.3:
      say: P 厨房=kitchen 里=in:里 ， | S 滚烫=hot:滚烫 的=ATTRIBUTIVE 炉灶=stove 上=on:上 一条=one+CLASSIFIER 烤焦=singe 的=RELATIVE 毛巾=towel | V 快要=about-to | Vb 着火=catch-fire | X 了=CHANGE_OF_STATE 。
    story.4:
      say: L2 要不是=if+not+be | C2@clause-before-main 这只=this+CLASSIFIER 英勇=heroic 的=ATTRIBUTIVE 狗=dog ， | S 汤姆=tom | L 就=then:就 | V 失去=lose | O 一切=everything | X 了=CHANGE_OF_STATE 。
    story.5:
      say: L 然而=however ， | S 这位=this+CLASSIFIER 英雄=hero-brave | M@coverb-before-verb(对) 对=to:对 炉灶=stove | V 视而不见=ignore:视而不见 ， | X2@marker-before-verb(正) 正=PROGRESSIVE | M2 眼巴巴=wistfully 地=ADVERBIAL | V2 望=gaze:望 着=DURATIVE | O2 冰箱=refrigerator 。
      clauses: 2=main
  questions:
    - 什么东西快要着火了？ | 一条毛巾。 | 一幅窗帘。 | 一份菜单。
    - 狗真正感兴趣的是什么？ | 冰箱。 | 烟。 | 外面的一只猫。

economy:
  title: 言简意赅
  patterns:
    leaving-out-repeats:
      name: 省去重复的部分
      shape: S V O ， S 则 …
      notes: repeat-left-out whereas-with(则) parallel-halves
    former-and-latter:
      name: 按顺序回指
      shape:
        - 前者 C ， 后者 C
        - S 和 S 分别 V O 和 O
      notes: former-latter-with(前者,后者) respectively-with(分别)
  sentences:
    leaving-out-repeats.1:
      say: S 有些人=some+people 的=POSSESSIVE 幸福=happiness | V 在于=be:在于>find | C 随性=spontaneity ， | S2 另一些人=other+people@repeat-left-out | L2 [ 则=whereas:则>and ] | V2 在于=be:在于>find | C2 精心=carefully:精心 规划=plan-verb:规划 的=RELATIVE 日常生活=routine 。
      clauses: 2=main
      also: 有些人的幸福在于随性，另一些人的则在于精心规划日常生活
      not: 另一些人 则 在于 > 则 另一些人 在于 @linker-after-subject / 和 另一些人 在于 @whereas-with(则) / 另一些人 则 @word-needed(在于)
    leaving-out-repeats.2:
      say: S 我=i>my 妹妹=younger-sister 的=POSSESSIVE 天赋=knack:天赋 | V 在于=be:在于>have | C 科学=science ， | S2 我的=my@repeat-left-out | L2 [ 则=whereas:则>and ] | V2 在于=be:在于>have | C2 烹饪=cooking 。
      clauses: 2=main
      also:
        - 妹妹的天赋在于科学，我则在于烹饪
        - 妹妹的天赋在于科学，我的则在于烹饪
      not: 我的 则 在于 > 则 我的 在于 @linker-after-subject / 和 我的 在于 @whereas-with(则) / 我的 则 @word-needed(在于)
    leaving-out-repeats.3:
      say: S 第一位=first+CLASSIFIER 评论家=critic | V 说=say>call-name | O 这部=this+CLASSIFIER 小说=novel | C 抒情=lyrical ， | S2 第二位=second+CLASSIFIER@repeat-left-out | V2 说=say>call-name | C2 煽情=sentimental:煽情 ， | S3 第三位=third+CLASSIFIER | L3 [ 则=whereas:则>and ] | V3 说=say>call-name | C3 乏味=tedious 。
      clauses: 2=main 3=main
      also: O ， S V C ， S2 V2 C2 ， S3 L3 V3 C3
      not: 第三位 则 说 > 则 第三位 说 @linker-after-subject / 和 第三位 说 @whereas-with(则) / 第三位 说 则 @linker-before-verb
    leaving-out-repeats.4:
      say: S 我们=we | R 给=to:给 汇报=presentation | V 分配=allot [ 了=PERFECTIVE ] | O 两个=two+CLASSIFIER 小时=hour ， | S2 提问=question:提问@repeat-left-out | L2 [ 则=whereas:则>and ] | V2 只有=only+have | O2 十=ten 分钟=minute 。
      clauses: 2=main
      also:
        - S V O R ， S2 L2 V2 O2
        - 汇报我们分配了两个小时，提问则只有十分钟
    leaving-out-repeats.5:
      say: S 她=she | V 本可以=at-first:本来+can:可以>can | Vb 装病=feign+illness | Vc@verbs-in-time-order 躲开=avoid:躲开 | O 会议=meeting ， | L2 但=but:但 | S2 [ 她=she ] | V2 没有=not:没有@repeat-left-out [ 这么=so-degree@stand-in-word(这么做) 做=do>choose ] 。
      clauses: 2=main
    former-and-latter.1:
      say: S 我=i | V 有=have | O 一只=one+CLASSIFIER 猫=cat 和=and 一条=one+CLASSIFIER 狗=dog ， | S2 前者=former-first@former-latter-with(前者,后者) | C2 懒散=lazy:懒散 ， | S3 后者=latter | C3 精力充沛=energetic 。
      clauses: 2=main 3=main
      also:
        - 我有一条狗和一只猫，前者精力充沛，后者懒散
        - 我有一条狗和一只猫，后者懒散，前者精力充沛
        - S V O ， S3 C3 ， S2 C2
      not: 前者 > 以前 @word-for-this-sense(前者,以前) / 前任 @word-for-this-sense(前者,前任) / 前 @former-latter-with(前者,后者)
    former-and-latter.2:
      say: S 主楼=main+building 和=and 附楼=annex | X 分别=respectively@respectively-with(分别) | V 有=have | O 二十=twenty [ 个=CLASSIFIER ] 和=and 十二=twelve 个=CLASSIFIER 房间=room 。
      also: 附楼和主楼分别有十二个和二十个房间
      not: 分别 有 > 有 分别 @adverb-before-verb / 分别 被 有 @word-not-needed(被) / 差别 有 @word-for-this-sense(分别,差别)
    former-and-latter.3:
      say: L2 如果=if | V2 必须=must | P2@detail-between-verbs 在=at 奉承=flattery 和=and 坦率的=candid+ATTRIBUTIVE 批评=criticism 之间=between | V2b 选择=choose:选择 ， | S 我=i | V [ 宁可=prefer:宁可 ] 选=choose | O 后者=latter@former-latter-with(前者,后者) 。
      also:
        - (L2 S) V2 P2 V2b ， V O
        - 如果必须在奉承和坦率的批评之间选，我宁可选择后者
        - P2 ， L2 V2 V2b ， S V O
        - L2 V2 V2b ， P2 ， S V O
    former-and-latter.4:
      say: S 他们的=their 儿子=son 和=and 女儿=daughter | X 分别=respectively@respectively-with(分别) | V [ 在=PROGRESSIVE ] 攻读=study:攻读 | O 动物学=zoology 和=and 人类学=anthropology 。
      also:
        - 他们的女儿和儿子分别在攻读人类学和动物学
        - 他们的儿子和女儿在分别攻读动物学和人类学
      not: 分别 在 攻读 > 在 攻读 分别 @adverb-before-verb / 不同 在 攻读 @respectively-with(分别) / 差别 在 攻读 @word-for-this-sense(分别,差别)
    former-and-latter.5:
      say: A@topic-first 木材=wood 和=and 钢材=steel | S 我们=we | X 都=both | V 考虑=consider 过=EXPERIENTIAL ， | L2 但=but:但 | S2 只有=only:只有 后者=latter@former-latter-with(前者,后者) | C2 足够=sufficiently 耐用=durable 。
      clauses: 2=main
      also:
        - S A X V ， L2 S2 C2
        - 我们考虑过木材和钢材，但只有后者足够耐用
    story.1:
      say: S 汤姆=tom 和=and 奥马尔=omar | V 参加=take-part 了=PERFECTIVE | O 煲汤=soup:煲汤 大赛=contest ， | S2 前者=former-first | C2 信心十足=confidently:信心十足 ， | S3 后者=latter | C3 误打误撞=by-mistake 。
      clauses: 2=main 3=main
    story.2:
      say: S 汤姆=tom | V 带来=bring 了=PERFECTIVE | O 一大批=formidable+collection 珍稀=rare:珍稀 香料=spice ， | S2 奥马尔=omar | L2 则=whereas:则>and | V2 只有=only+have>sole | O2 一个=one+CLASSIFIER 洋葱=onion 。
      clauses: 2=main
    story.3:
      say: X@comment-first 令=make:令+CAUSATIVE 大家=everyone 惊奇=amazement 的=NOMINALIZER 是=be ， | S 厨师=cook-noun 和=and 老师=teacher | Xb 分别=respectively | V 名列=finish-rank | C 第二=second 和=and 第一=first 。
    story.4:
      say: S 奥马尔=omar | M 惊恐=aghast:惊恐 地=ADVERBIAL | V 发现=discover ， | S2 自己=self>he | O2 把=OBJECT 汤姆=tom 备用=spare 的=ATTRIBUTIVE 那锅=that+pot 汤=soup | V2 端=carry:端 | R2 给=to:给 了=PERFECTIVE 评委=judge-contest 。
      clauses: 2=O
    story.5:
      say: V2 输=lose-game | R2 给=to:给 自己=self ， | S 汤姆=tom | C 倒=CONTRAST 很=very 大度=magnanimous ， | L3 于是=so:于是 | S3 奖牌=medal | V3 归=belong:归>keep | O3 他=he ， | S4 鲜花=flower:鲜花 | V4 归=belong:归>keep | O4 奥马尔=omar 。
      clauses: 3=main 4=main
  questions:
    - 奥马尔为什么赢了？ | 他误把汤姆的汤端了上去。 | 他用了珍稀的香料。 | 评委爱吃洋葱。
    - 奥马尔留下了什么？ | 鲜花。 | 奖牌。 | 那口锅。

the-last-word:
  title: 压轴之言
  patterns:
    conceding-then-returning:
      name: 先让一步，再回到自己的观点
      shape:
        - S 固然 C ， 但 …
        - 诚然 ， … ， 但 …
        - C 归 C ， 但 …
      notes: concede-return-with(固然,但) concede-return-with(诚然,但)
    all-the-more:
      name: 说明为何更是如此
      shape: 正因为 … ， S 才 更加 C
      notes: all-the-more-with(更加) fixed-pair(正因为,才)
  sentences:
    conceding-then-returning.1:
      say: S 这种=this+kind:种 方法=method | X 固然=admittedly:固然@concede-return-with(固然,但) | C 过时=outmoded ， | L2 但=but:但 | X2 [ 仍然=still:仍然 ] | M2 比=than 其他=other 任何=any 方法=method | C2@no-verb-be [ 都=all:都 ] 管用=work-function:管用 。
      clauses: 2=main
      also:
        - X S C ， L2 X2 M2 C2
        - 这种方法固然过时，但仍然比任何其他方法都管用
        - 这种方法固然过时，但仍然比其他方法都管用
        - 这种方法固然过时，但仍然比任何方法都管用
        - 固然这种方法过时，但仍然比任何其他方法都管用
      not: 但 仍然 > 所以 仍然 / 和 仍然 @fixed-pair(固然,但) / 仍然 但 @linker-between-clauses
    conceding-then-returning.2:
      say: X@comment-first 诚然=admittedly>true@concede-return-with(诚然,但) ， | S 许多=many:许多 任务=task | V 可以=can:可以 自动化=automate ， | L2 但=but:但 | S2 人=person>human 的=POSSESSIVE 判断力=judgment | X2 依然=still:依然>remain | C2 至关重要=paramount 。
      clauses: 2=main
      also:
        - S X V ， L2 S2 X2 C2
        - 诚然，许多任务可以自动化，但人的判断力至关重要
      not: 但 > 所以 / 和 / 而是 @fixed-pair(诚然,但)
    conceding-then-returning.3:
      say: S 他=he | C 孤僻=solitary:孤僻>recluse 归=belong:归>may@concede-return-with(归,却) 孤僻=solitary:孤僻>recluse ， | L2 却=but:却 | T2 从未=never:从未 | V2 拒绝=refuse [ 过=EXPERIENTIAL ] | V2b 帮助=help:帮助 | O2 邻居=neighbor 。
      clauses: 2=main
    conceding-then-returning.4:
      say: S 我=i | V 承认=concede@concede-return-with(承认,但) | S2 你=you | T2 [ 当时=at-that-time ] | C2 很=very 累=tired ， | L3 但=but:但 | S3 这=this>that | V3 不是=not+be | C3 出言不逊=disparaging+remark 的=ATTRIBUTIVE 理由=reason:理由>excuse-verb 。
      clauses: 2=O 3=main
      also:
        - S V T2 S2 C2 ， L3 S3 V3 C3
        - S2 T2 C2 ， S V ， L3 S3 V3 C3
    conceding-then-returning.5:
      say: S 我们=we | X 当然=of-course@concede-return-with(当然,但) | V 有=have [ 过=EXPERIENTIAL ] | O 顾虑=qualm ， | L2 但=but:但 | S2 计划=plan | X2 [ 毕竟=nevertheless:毕竟>fact+remain ] | V2 成功=succeed 了=PERFECTIVE 。
      clauses: 2=main
      also: (S X) V O ， L2 (S2 X2) V2
      not: 但 计划 > 计划 但 @linker-between-clauses / 而是 计划 / 和 计划 @concede-return-with(当然,但)
    all-the-more.1:
      say: L2 正因为=precisely+because@fixed-pair(正因为,才) | S2 无人=nobody:无人 | V2 可以=can:可以 效仿=emulate ， | S 她的=her 成功=success | X [ 才=only:才 ] | C 更加=all-the-more@all-the-more-with(更加) 了不起=remarkable 。
      also: S L2 S2 V2 ， X C
      not: 才 更加 了不起 > 更加 才 了不起 @word-before-word(才,更加) / 才 更加 很 了不起 @word-not-needed(很) / 才 了不起 更加 @word-before-word(更加,了不起)
    all-the-more.2:
      say: L2 正因为=precisely+because | P2 屋里=house:屋+in:里 | V2 满是=full:满是 | O2 孩子=child ， | S [ 这份=this+CLASSIFIER ] 寂静=silence | X [ 才=only:才 ] | C 格外=all-the-more:格外@all-the-more-with(格外) 令人不安=unnerving 。
      also: S L2 P2 V2 O2 ， X C
    all-the-more.3:
      say: L2 正因为=precisely+because | S2 您=you:您+POLITE | C2 这么=so-degree 忙=busy ， | S 我=i | X [ 才=only:才 ] | M 更加=all-the-more@all-the-more-with(更加) | V 珍惜=value-verb | O 您的=your:您的+POLITE 来访=visit-noun 。
      also: S L2 S2 C2 ， X M V O
      not: 我 才 更加 珍惜 > 才 我 更加 珍惜 @word-before-word(我,才) / 我 才 珍惜 更加 @manner-before-verb / 但是 我 更加 珍惜 @fixed-pair(正因为,才)
    all-the-more.4:
      say: S 这个=this+CLASSIFIER 错误=mistake | V 出现=appear | P@destination-after-verb 在=at [ 一本=one+CLASSIFIER ] 谈=talk:谈>about 准确性=accuracy 的=RELATIVE 书=book 里=in:里 ， | L2 [ 因而=so:因而>because ] | V2 [ 显得=seem:显得>be ] | C2 尤为=all-the-more:尤为@all-the-more-with(尤为) 讽刺=ironic 。
      clauses: 2=main
      also: 这个错误在一本谈准确性的书里出现，因而显得尤为讽刺
    all-the-more.5:
      say: L2 正因为=precisely+because | P2 附近=vicinity | V2 没有=not+exist | O2 别的=other:别的 图书馆=library ， | S 我们=we | X [ 才=only:才 ] | M 更加=all-the-more@all-the-more-with(更加) | V 需要=need | O 这一座=this+CLASSIFIER>this+library 。
      also:
        - S L2 P2 V2 O2 ， X M V O
        - 正因为附近没有别的，我们才更加需要这一座图书馆
      not: 才 更加 需要 > 更加 才 需要 @word-before-word(才,更加) / 才 需要 更加 @manner-before-verb / 才 更加 很 需要 @word-not-needed(很)
    story.1:
      say: V2 来到=come+to>arrive | P2 小镇=town | T2@duration-after-verb 十年=ten+year | L2 后=after:后 ， | S 米娅=mia | V 邀请=invite | O 所有=all 的=ATTRIBUTIVE 朋友=friend | Vb 共进=together+eat | Ob 晚餐=dinner:晚餐 。
    story.2:
      say: X@comment-first 诚然=admittedly ， | S 我=i | T 经常=often | V 让=let+CAUSATIVE | O 各位=you-plural:各位+POLITE | Vb 久等=wait:久等 ， | L2 但=but:但 | T2 今晚=tonight | S2 我=i | V2 可=EMPHASIS 是=be | C2 第一个=first+CLASSIFIER 到=arrive 的=NOMINALIZER 。
      clauses: 2=main
    story.3:
      say: L2 正因为=precisely+because | S2 我=i | T2 初来=first-time+come 时=when-link:时 | V2 是=be>as | C2 个=CLASSIFIER 陌生人=stranger ， | S 你们的=your:你们的+PLURAL 友谊=friendship | X 才=only:才 | C 更加=all-the-more 珍贵=precious 。
    story.4:
      say: S 大家=everyone | C 心照不宣=tacit+agreement ， | S2 谁也=anyone+also>nobody | V2 没=not:没 提起=mention | S3 利奥=leo | O3 把=OBJECT 她的=her 手表=watch-noun | V3 调快=set-clock+ahead 了=PERFECTIVE | T3@result-after-verb 一个=one+CLASSIFIER 小时=hour 。
      clauses: 2=main 3=O2
    story.5:
      say: X 亲爱的=dear+ATTRIBUTIVE 米娅=mia ， | S 您=you:您+POLITE | Xb 也许=perhaps>may | Xc 并=EMPHASIS 不=not 总是=always | C 守时=punctual ， | L2 但=but:但 | S2 您=you:您+POLITE | T2 始终=always:始终 | V2 值得=worth | O2 等待=wait-noun 。
      clauses: 2=main
  questions:
    - 米娅在庆祝什么？ | 来到小镇十周年。 | 她的生日。 | 她的新工作室。
    - 她为什么第一个到？ | 利奥调了她手表上的时间。 | 她是坐出租车来的。 | 其他人迷路了。
