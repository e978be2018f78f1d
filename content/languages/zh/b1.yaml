people-and-things:
  title: 人与物
  patterns:
    one-who-does:
      name: 用所做的事来描述人或物
      shape:
        - V O 的 S …
        - S V … 的 O
      notes: relative-with(的) relative-before-noun
    thing-acted-on:
      name: 用所承受的动作来描述事物
      shape:
        - S V 的 … C
        - S V … 的 O
      notes: relative-before-noun relative-with(的)
      forms: 汤姆烤馅饼 → 汤姆烤的馅饼
  sentences:
    one-who-does.1:
      say: S 我=i | V 认识=know-person | O 一个=one+CLASSIFIER | V2 修=repair | O2 旧=old:旧 摩托车=motorcycle | L2 的=RELATIVE@relative-with(的) | Ob 技师=mechanic:技师 。
      clauses: 2=in-Ob
      also:
        - S V V2 O2 L2 O Ob
        - 我认识一个技师，修旧摩托车的
        - 我认识修旧摩托车的技师
      not: 修 旧 摩托车 的 技师 > 技师 的 修 旧 摩托车 / 的 修 旧 摩托车 技师 @relative-before-noun / 技师 谁 修 旧 摩托车 @relative-with(的)
    one-who-does.2:
      say: V2 住=live | P2@destination-after-verb [ 在=at ] 楼上=upstairs | L2 的=RELATIVE@relative-with(的) | S [ 那位=that+CLASSIFIER ] 女士=woman:女士 | V 是=be | C 建筑师=architect 。
      clauses: 2=in-S
      also:
        - 那位住在楼上的女士是建筑师
        - P2 V2 L2 S V C
        - 那位在楼上住的女士是建筑师
        - 楼上的那位女士是建筑师
        - 在楼上的那位女士是建筑师
      not: 住 在 楼上 的 那位 女士 > 那位 女士 谁 住 在 楼上 @relative-with(的) / 那位 女士 的 住 在 楼上 / 的 住 在 楼上 那位 女士 @relative-before-noun
    one-who-does.3:
      say: S 这=this | V 是=be | V2 去=go | P2 岛上=island+on:上 | L2 的=RELATIVE@relative-with(的) | C 渡轮=ferry | X 吗=QUESTION ？
      clauses: 2=in-C
      also: 这渡轮是去岛上的吗
    one-who-does.4:
      say: S 我们=we | V 需要=need | V2 [ 能=can ] | M2@detail-between-verbs 流利=fluently [ 地=ADVERBIAL ] | V2b 说=speak | O2 两种=two+CLASSIFIER 语言=language | L2 的=RELATIVE@relative-with(的) | O 志愿者=volunteer 。
      clauses: 2=in-O
      not: 的 志愿者 > 志愿者 @word-needed(的) / 谁 志愿者 @relative-with(的) / 志愿者 的 @relative-before-noun
    one-who-does.5:
      say: S 我的=my 邻居=neighbor | V 有=have | O 一只=one+CLASSIFIER | T2 整夜=all:整+night:夜 | V2 叫=bark:叫 [ 个不停=constantly ] | L2 的=RELATIVE@relative-with(的) | Ob 小狗=puppy 。
      clauses: 2=in-Ob
      also:
        - 我的邻居有一只小狗，整夜叫个不停
        - S V T2 V2 L2 O Ob
    thing-acted-on.1:
      say: S2 汤姆=tom | V2 烤=bake | L2 的=RELATIVE@relative-with(的) | S 馅饼=pie | C [ 很=very ] 好吃=delicious 。
      clauses: 2=in-S
      also: 汤姆烤的那馅饼很好吃
      not: 汤姆 烤 的 馅饼 > 馅饼 的 汤姆 烤 @relative-before-noun / 馅饼 那 汤姆 烤 @relative-with(的) / 烤 汤姆 的 馅饼 @subject-before-verb
    thing-acted-on.2:
      say: S 我=i | V 打不开=can+not+open@result-reachable(不) | S2 您=you:您+POLITE | V2 发来=send:发+DIRECTIONAL | L2 的=RELATIVE@relative-with(的) | O 文件=document 。
      clauses: 2=in-O
      also:
        - S2 V2 L2 O S V
        - 您发来的文件打不开
      not: 您 发来 的 文件 > 文件 的 您 发来 @relative-before-noun / 您 发来 文件 @word-needed(的) / 您 发来 它 的 文件 @word-not-needed(它)
    thing-acted-on.3:
      say: S 萨拉=sara | V 戴=wear:戴 着=DURATIVE@lasting-state(着) | S2 奥马尔=omar | V2 送=give:送 | R2 给=to:给 她=she | L2 的=RELATIVE@relative-with(的) | O 项链=necklace 。
      clauses: 2=in-O
      also:
        - 萨拉戴着奥马尔给她的项链
        - 萨拉戴着奥马尔给她送的项链
        - 萨拉戴着奥马尔送她的项链
        - 萨拉戴着奥马尔送的项链
        - 萨拉戴着奥马尔给的项链
    thing-acted-on.4:
      say: S2 我们=we | V2 雇=hire | L2 的=RELATIVE@relative-with(的) | S [ 那位=that+CLASSIFIER ] 会计=accountant | C 非常=very:非常 可靠=reliable 。
      clauses: 2=in-S
      also: 那位我们雇的会计非常可靠
      not: 我们 雇 的 那位 会计 > 那位 会计 的 我们 雇 @relative-before-noun / 那位 会计 谁 我们 雇 / 我们 雇 地 那位 会计 @relative-with(的)
    thing-acted-on.5:
      say: S2 你=you | V2 买=buy | L2 的=RELATIVE@relative-with(的) | S 纪念品=souvenir | V 在=be:在 | P 哪里=where ？
      clauses: 2=in-S
    story.1:
      say: S 米娅=mia | V 找不到=can+not+find | S2 自己=self>she | T2 去年=last-previous+year 冬天=winter | V2 织=knit | L2 的=RELATIVE | O 手套=glove | X 了=CHANGE_OF_STATE 。
      clauses: 2=in-O
    story.2:
      say: S 她=she | V 去=go 问=ask | O 席尔瓦先生=mr-silva ， | S2 这位=this+CLASSIFIER 邻居=neighbor | O2@object-before-verb 什么=what>everything | V2 都=all:都 能=can 注意到=notice 。
      clauses: 2=main
    story.3:
      say: S 我=i | V 认识=know-person | O 一个=one+CLASSIFIER 小偷=thief ， | V2 专=only:专 偷=steal | O2 又=both:又 软=soft:软 又=and:又 暖和=warm 的=ATTRIBUTIVE 东西=thing 。
      clauses: 2=main
    story.4:
      say: P 在=at 他的=his 地下室=basement 里=in:里 ， | S 三只=three+CLASSIFIER 小奶猫=tiny+kitten | V 正=PROGRESSIVE 睡=sleep:睡 | Pb@destination-after-verb 在=at 手套=glove 上=on:上 。
    story.5:
      say: S 米娅=mia | V 原谅=forgive 了=PERFECTIVE | O 它们的=their:它们的 妈妈=mother ， | L2 还=also:还 | R2 给=to:给 它=it>she | V2 带来=bring | O2 一条=one+CLASSIFIER 围巾=scarf 。
      clauses: 2=main
  questions:
    - 手套在哪里？ | 在地下室里。 | 在花园里。 | 在床下面。
    - 米娅给猫妈妈带来了什么？ | 一条围巾。 | 一些牛奶。 | 一个枕头。

arrangements:
  title: 安排
  patterns:
    real-condition:
      name: 说在某个条件下会怎样
      shape: 如果 S V ， S 就 V
      notes: condition-with(如果) correlative-opens-main(就) clause-before-main
    exception-or-requirement:
      name: 指出唯一的例外或条件
      shape:
        - 除非 … ， 否则 S V
        - 只要 … ， S 就 V
      notes: unless-with(除非) fixed-pair(除非,否则) as-long-as-with(只要)
  sentences:
    real-condition.1:
      say: L2 如果=if@condition-with(如果) | T2 明天=tomorrow | V2 下雨=rain-verb ， | S 我们=we | L 就=then:就 | V 取消=cancel | O 野餐=picnic 。
      also:
        - (L2 T2) V2 ， (S L V O / O S L V)
        - 如果明天下雨，我们取消野餐
        - 明天如果下雨，我们取消野餐
        - 明天下雨，我们就取消野餐
        - 如果明天下雨，就取消野餐
        - 明天如果下雨，就取消野餐
        - 如果明天下雨，野餐就取消
        - 明天如果下雨，野餐就取消
        - L2 T2 V2 ， S O L V
        - S (L2 T2) V2 L V O
      not: 我们 就 取消 > 就 我们 取消 @linker-after-subject / 我们 取消 就 @linker-before-verb / 所以 我们 取消 @fixed-pair(如果,就)
    real-condition.2:
      say: L2 [ 如果=if@condition-with(如果) ] | S2 [ 您=you:您+POLITE ] | T2 今天=today | V2 报名=register ， | L 就=then:就 | V 能=can 获得=get:获得 | O 折扣=discount 。
      also:
        - (L2 S2 T2) V2 ， L V O
        - (L2 T2) V2 ， S2 L V O
        - 如果今天报名，您能获得折扣
        - 如果您今天报名，能获得折扣
      not: 就 能 获得 > 能 就 获得 / 能 获得 就 @word-before-word(就,能) / 然后 能 获得 @word-for-this-sense(就,然后)
    real-condition.3:
      say: L2 如果=if@condition-with(如果) | S2 疼痛=pain | V2 加重=add+heavy>become+bad ， | L 就=then:就 | T 马上=immediately | R 给=to:给 我=i | V@verb-last 打电话=call+IMPERATIVE 。
      also:
        - (L2 S2) V2 ， L T (R V)
        - 如果疼痛加重，马上给我打电话
        - 如果疼痛加重，马上打电话给我
        - 疼痛如果加重，马上给我打电话
        - 疼痛如果加重，马上打电话给我
        - 疼痛加重就马上给我打电话
        - 疼痛加重就马上打电话给我
    real-condition.4:
      say: L2 如果=if@condition-with(如果) | S2 利奥=leo | V2 拿到=get:拿到 | O2 签证=visa ， | S [ 他=he ] | L 就=then:就 | V 会=FUTURE 飞=fly | P@destination-after-verb 往=toward:往>to 印度=india 。
      also:
        - (L2 S2) V2 O2 ， S L V P
        - 如果利奥拿到签证，他会飞往印度
        - 如果利奥拿到签证，他就飞往印度
        - 利奥如果拿到签证，他就飞往印度
        - 利奥如果拿到签证，他会飞往印度
        - 如果他拿到签证，利奥就会飞往印度
        - 如果拿到签证，利奥就飞往印度
        - 如果拿到签证，利奥会飞往印度
        - 利奥拿到签证就会飞往印度
      not: 他 就 会 > 就 他 会 @linker-after-subject / 他 会 就 @word-before-word(就,会) / 所以 他 会 @fixed-pair(如果,就)
    real-condition.5:
      say: L2 [ 如果=if@condition-with(如果) ] | S2 凉鞋=sandal | C2 不=not 合适=fit ， | S [ 我=i ] | V 可以=can:可以 | Vb 退款=refund | X 吗=QUESTION ？
      also:
        - (L2 S2) C2 ， S V Vb X
        - (L2 S) S2 C2 ， V Vb X
    exception-or-requirement.1:
      say: L2 除非=unless@unless-with(除非) | V2 有=exist>be | O2 急事=urgent+matter ， | L [ 否则=otherwise@fixed-pair(除非,否则) ] | S 我=i | V 不会=not+FUTURE | R@detail-between-verbs 给=to:给 你=you | Vb 打电话=call 。
      also:
        - L2 V2 O2 ， L S V Vb R
        - 我不会给你打电话，除非有急事
        - 我不会打电话给你，除非有急事
        - S L2 V2 O2 ， L V (R Vb)
      not: 否则 > 所以 / 但是 / 因为 @fixed-pair(除非,否则)
    exception-or-requirement.2:
      say: L2 只要=as-long-as@as-long-as-with(只要) | S2 你=you | M2 小心=carefully | V2 开车=drive ， | L 就=then:就 | V 可以=may-allowed 借用=borrow | O 我的=my 货车=van 。
      also:
        - (L2 S2) (M2 V2) ， L V O
        - L2 (M2 V2) ， S2 L V O
        - 你可以借用我的货车，只要小心开车
        - 你可以借用我的货车，只要开车小心
        - 只要你小心开车，可以借用我的货车
        - 只要小心开车，你可以借用我的货车
        - 只要小心开车，就可以借用我的货车
      not: 就 可以 > 才 可以 / 否则 可以 @fixed-pair(只要,就) / 可以 就 @word-before-word(就,可以)
    exception-or-requirement.3:
      say: L2 除非=unless@unless-with(除非) | T2 [ 提前=beforehand:提前 ] | V2 预订=reservation ， | L [ 否则=otherwise@fixed-pair(除非,否则) ] | S [ 我们=we ] | V@verb-after-subject 不{bú}=not 会=FUTURE 有=have>get | O 位子=seat:位子>table 。
      also:
        - (L2 S) T2 V2 ， L V O
        - 我们不会有位子，除非提前预订
    exception-or-requirement.4:
      say: L2 只要=as-long-as@as-long-as-with(只要) | C2 干净=clean ， | S [ 任何=any ] 青年旅舍=hostel | C 都=all:都@sums-up-before-verb(都) 可以=fine-acceptable 。
      also:
        - S C ， L2 C2
        - S L2 C2 C
        - 只要青年旅舍干净，都可以
      not: 只要 干净 > 干净 只要 @linker-first / 只有 干净 / 要么 干净 @as-long-as-with(只要)
    exception-or-requirement.5:
      say: L2 除非=unless@unless-with(除非) | V2 有=exist | O2 暴风雨=storm ， | L [ 否则=otherwise@fixed-pair(除非,否则) ] | S 乐团=orchestra | X@marker-before-verb(会) [ 会=FUTURE ] | P 在=at 户外=outdoors | V 演奏=play-music 。
      also:
        - 乐团会在户外演奏，除非有暴风雨
        - S L2 V2 O2 ， L X P V
      not: 否则 乐团 > 乐团 否则 @linker-first / 所以 乐团 / 但是 乐团 @fixed-pair(除非,否则)
    story.1:
      say: L2 如果=if | S2 你=you | T2 星期六=saturday | V2 帮忙=help:帮忙 看孩子=babysit ， | S 我=i | L 就=then:就 | R 给=for:给 你=you | V 做=make>cook | O 晚饭=dinner 。
    story.2:
      say: S 妮娜=nina | V 犹豫=hesitate 了=PERFECTIVE ， | L2 因为=because | S2 她=she | T2 还=still | V2 记得=remember | O2 他=he>his 那锅=that+pot 可怕=horrible 的=ATTRIBUTIVE 卷心菜=cabbage 汤=soup 。
    story.3:
      say: L2 除非=unless | S2 你=you | V2 帮忙=help:帮忙 ， | L 否则=otherwise | S 我=i 和=and 萨拉=sara | V@verb-after-subject 就=then:就 要=FUTURE 错过=miss-event | O 爵士=jazz:爵士 音乐会=concert | X 了=CHANGE_OF_STATE 。
    story.4:
      say: L2 只要=as-long-as | S2 你=you | V2 答应=promise | V2b 不{bú}=not 做饭=cook ， | S 我=i | L 就=then:就 | V 来=come ！
    story.5:
      say: T 星期六=saturday ， | S 奥马尔=omar | V 点=order:点 了=PERFECTIVE | O 比萨=pizza ， | S2 他的=his 女儿=daughter | M2 热情=warmly 地=ADVERBIAL | R2 向=to:向 妮娜=nina | V2 道谢=thank:道谢 。
      clauses: 2=main
  questions:
    - 奥马尔和萨拉想去哪里？ | 去听音乐会。 | 去参加婚礼。 | 去餐厅吃饭。
    - 奥马尔必须答应什么？ | 不做饭。 | 不迟到。 | 不唱歌。

what-happened:
  title: 事情的经过
  patterns:
    background-and-event:
      name: 说某事发生时正在做什么
      shape: S V 的时候 ， S 正在 V O
      notes: when-with(的时候) progressive-with(正在) background-and-event(正在,了)
    before-after-doing:
      name: 说一个动作在另一个之前或之后
      shape:
        - V O 之前 ， S V
        - V O 以后 ， S V
      notes: before-with(之前) after-with(以后) linker-last
  sentences:
    background-and-event.1:
      say: S2 电话=phone | V2 响=ring-verb | L2 的时候=when-link ， | S 我=i | V 正在=PROGRESSIVE@progressive-with(正在) 熨=iron-verb | O 衬衫=shirt 。
      also: S S2 V2 L2 V O
      not: 正在 熨 > 熨 正在 @marker-before-verb(正在) / 正在 熨 过 @word-not-needed(过) / 正在 是 熨 @word-not-needed(是)
    background-and-event.2:
      say: S 妮娜=nina | V2 打=play:打 | O2 网球=tennis | L2 的时候=when-link>while@when-with(的时候) | V 弄伤=hurt-injure 了=PERFECTIVE | O 手腕=wrist 。
      also:
        - (S V2-O2-L2) (V O)
        - 妮娜打网球的时候弄伤手腕了
        - 打网球的时候，妮娜弄伤手腕了
      not: 打 网球 的时候 > 的时候 打 网球 / 打 的时候 网球 @linker-last / 打 网球 什么时候 @word-for-this-sense(的时候,什么时候)
    background-and-event.3:
      say: S2 我们=we | V2 正在=PROGRESSIVE@background-and-event(正在,了) 过桥=cross+bridge | L2 的时候=when-link ， | S 发动机=engine | V 停=stop 了=PERFECTIVE 。
      also:
        - 发动机停了的时候，我们正在过桥
        - 发动机停的时候，我们正在过桥
        - 我们过桥的时候，发动机停了
        - 我们正在过桥，发动机停了
        - V2 L2 ， S2 S V
    background-and-event.4:
      say: S2 大家=everyone | V2 [ 都=all:都 ] 在=PROGRESSIVE@background-and-event(在,了) 睡觉=sleep | L2 的时候=when-link>while ， | S [ 一个=one+CLASSIFIER ] 窃贼=burglar | V 进=enter:进 了=PERFECTIVE | P 屋=house:屋 。
      also:
        - 大家都在睡觉的时候，一个窃贼进屋了
        - 在大家都睡觉的时候，一个窃贼进了屋
        - 一个窃贼在大家都睡觉的时候进了屋
        - 大家都睡觉的时候，一个窃贼进了屋
        - 大家都睡觉的时候，一个窃贼进屋了
        - 在大家都睡觉的时候，一个窃贼进屋了
        - 一个窃贼在大家都睡觉的时候进屋了
      not: 在 睡觉 的时候 > 的时候 在 睡觉 @linker-last / 睡觉 在 的时候 @marker-before-verb(在) / 在 睡觉 了 的时候 @word-not-needed(了)
    background-and-event.5:
      say: V2 听见=hear | O2 爆炸声=explosion+noise:声 | L2 的时候=when-link ， | S 您=you:您+POLITE | V 在=PROGRESSIVE@progressive-with(在) 做=do | O 什么=what ？
      also: S V2 O2 L2 V O
    before-after-doing.1:
      say: V2 碰=touch | O2 伤口=wound | L2 之前=before@before-with(之前) ， | T [ 先=first-adv:先 ] | V 洗=wash+IMPERATIVE | O 手=hand 。
      not: 碰 伤口 之前 > 之前 碰 伤口 / 碰 之前 伤口 @linker-last / 碰 伤口 前面 @word-for-this-sense(之前,前面)
    before-after-doing.2:
      say: V2 整理=tidy-verb>unpack 完=finish:完+RESULTATIVE@result-after-verb | O2 行李箱=suitcase | L2 以后=after@after-with(以后) ， | S 米娅=mia | V 小睡=nap 了=PERFECTIVE | T@duration-after-verb 一会儿=moment:一会儿>short 。
      also:
        - S V2 O2 L2 ， V T
        - (S O2-V2-L2) V T
        - 整理完行李箱，米娅小睡了一会儿
        - 米娅整理完行李箱，小睡了一会儿
        - 整理行李箱以后，米娅小睡了一会儿
        - 米娅整理行李箱以后，小睡了一会儿
    before-after-doing.3:
      say: V2 [ 去=go ] 钓鱼=fish-verb | L2 之前=before@before-with(之前) ， | S 我=i | T 总是=always | V [ 先=first-adv:先 ] 查=check:查 | O 天气预报=forecast 。
      also: S (V2-L2 T) V O
      not: 去 钓鱼 之前 > 之前 去 钓鱼 / 去 之前 钓鱼 @linker-last / 去 钓鱼 前面 @word-for-this-sense(之前,前面)
    before-after-doing.4:
      say: S2 黄油=butter | V2 融化=melt | L2 以后=after@after-with(以后) ， | V [ 再=then:再 ] 加入=add:加入+IMPERATIVE | O 其他=other 配料=ingredient 。
      also: O S2 V2 L2 V
      not: 黄油 融化 以后 > 以后 黄油 融化 / 黄油 以后 融化 @linker-last / 黄油 融化 后面 @word-for-this-sense(以后,后面)
    before-after-doing.5:
      say: S 他们=they | V2 [ 在=at ] 签字=sign:签字 | L2 之前=before@before-with(之前) | V 讨论=discuss 了=PERFECTIVE | O [ 这份=this+CLASSIFIER ] 协议=agreement 。
      also:
        - V2 L2 ， S V O
        - O S V2 L2 V
        - 他们在签字之前讨论这份协议了
        - 在签字之前，他们讨论这份协议了
    story.1:
      say: S 利奥=leo | X@marker-before-verb(正) 正=PROGRESSIVE | M 跟=with 米娅=mia | P 在=at 机场=airport | V 等=wait 飞机=plane ， | T2 突然=suddenly>when-link | V2 发现=notice:发现 了=PERFECTIVE | O2 一个=one+CLASSIFIER 问题=problem 。
      clauses: 2=main
    story.2:
      say: V2 出门=go-out>leave+home | L2 之前=before ， | S 我=i | O 把=OBJECT 护照=passport | V 放=put | P@destination-after-verb 在=at 了=PERFECTIVE 一个=one+CLASSIFIER 安全=safe 的=ATTRIBUTIVE 地方=place ， | L3 可是=but:可是 | V3 在=be:在 | P3 哪里=where | X3@question-particle-last(呢) 呢=QUESTION ？
      clauses: 3=main
    story.3:
      say: V2 翻遍=search-through | O2 他=he>his 所有=all 的=ATTRIBUTIVE 行李=luggage | L2 以后=after ， | S 米娅=mia | V 叹了口气=sigh+PERFECTIVE ， | V3 坐了下来=sit-down+PERFECTIVE 。
      clauses: 3=main
    story.4:
      say: S2 利奥=leo | V2 正在=PROGRESSIVE 叫=call:叫 | O2 出租车=taxi | L2 的时候=when-link ， | S 她=she | M 突然=suddenly | V 咯咯笑=giggle 了=PERFECTIVE 起来=begin:起来 。
    story.5:
      say: P 你=you>your 另=other:另 一只=one+CLASSIFIER 手=hand 里=in:里 | V 拿=hold 着=DURATIVE | O 什么=what ？
  questions:
    - 护照在哪里？ | 在利奥手里。 | 在利奥的行李里。 | 在利奥家里。
    - 米娅笑起来的时候，利奥正在做什么？ | 叫出租车。 | 买票。 | 打开行李箱。

goals:
  title: 目标
  patterns:
    own-purpose:
      name: 说做某事的目的
      shape:
        - 为了 V O ， S V
        - S V O 来 V O
      notes: purpose-with(为了) clause-before-main purpose-with(来)
    purpose-for-others:
      name: 为别人而做某事
      shape:
        - S V ， 好 让 S V
        - S V ， 免得 S V
      notes: purpose-for-other-with(好让) single-negative(免得)
  sentences:
    own-purpose.1:
      say: L2 为了=so-that@purpose-with(为了) | V2 开=open:开 | O2 餐厅=restaurant ， | S 汤姆=tom | V [ 正在=PROGRESSIVE ] 攒=save-money | O 钱=money 。
      also:
        - S L2 V2 O2 ， V O
        - S V O ， L2 V2 O2
        - 汤姆正在为了开餐厅攒钱
        - 汤姆正在攒钱开餐厅
      not: 为了 开 餐厅 > 开 餐厅 为了 @linker-first / 到 开 餐厅 / 对 开 餐厅 @purpose-with(为了)
    own-purpose.2:
      say: S 我=i | V 做=do | O 瑜伽=yoga | L2 [ 来=so-that:来@purpose-with(来) ] | V2 减轻=reduce:减轻 | O2 压力=stress 。
      not: 来 减轻 压力 > 到 减轻 压力 / 给 减轻 压力 @purpose-with(来) / 减轻 来 压力 @linker-first
    own-purpose.3:
      say: L2 为了=so-that@purpose-with(为了) | V2 拿到=get:拿到 | O2 奖学金=scholarship ， | S 妮娜=nina | X@marker-before-verb(正在) [ 正在=PROGRESSIVE ] | M 努力=hard-adv | V 学习=study 。
      also:
        - S (L2-V2-O2 X) M V
        - S X M V ， L2 V2 O2
      not: 为了 拿到 奖学金 > 拿到 奖学金 为了 / 拿到 为了 奖学金 @linker-first / 给 拿到 奖学金 @purpose-with(为了)
    own-purpose.4:
      say: S 我们=we | V 爬上=climb+DIRECTIONAL | O 小山=hill | L2 [ 去=go>so-that@purpose-with(去) ] | V2 看=watch | O2 日出=sunrise 。
    own-purpose.5:
      say: V 按=press+IMPERATIVE | O 绿色=green 按钮=button | L2 [ 来=so-that:来@purpose-with(来) ] | V2 确认=confirm | O2 付款=payment 。
    purpose-for-others.1:
      say: X [ 请=please ] | V 说=speak+IMPERATIVE | M 慢=slowly 一点=a-little ， | L2 以便=so-that:以便@purpose-for-other-with(以便) | S2 [ 我=i ] | O2 把=OBJECT 所有内容=everything:所有内容 | V2 [ 都=all:都 ] 翻译=translate 出来=out+DIRECTIONAL 。
      also:
        - X M V ， L2 S2 O2 V2
        - 请说慢一点，以便我翻译所有内容
        - 请慢一点说，以便我翻译所有内容
        - 请说慢一点，以便我翻译出来所有内容
    purpose-for-others.2:
      say: S 奥马尔=omar | V 拉上=close:拉上 [ 了=PERFECTIVE ] | O 窗帘=curtain ， | L2 [ 好=so-that:好@purpose-for-other-with(好让) ] 让=let | S2 萨拉=sara | V2 睡觉=sleep 。
      also: 奥马尔拉上了窗帘，让萨拉好睡觉
      not: 好 让 萨拉 睡觉 > 好 萨拉 让 睡觉 / 萨拉 睡觉 好 让 @linker-first / 好 让 睡觉 萨拉 @subject-before-verb
    purpose-for-others.3:
      say: S 我=i | V [ 来=VOLITIONAL ] 扶=hold:扶 [ 着=DURATIVE ] | O 梯子=ladder ， | L2 免得=so-that+not@single-negative(免得) | S2 您=you:您+POLITE | V2 摔下来=fall:摔下来 。
      also: O S V ， L2 S2 V2
      not: 免得 您 摔下来 > 免得 您 不 摔下来 @single-negative(免得) / 您 摔下来 免得 @linker-first / 免得 摔下来 您 @subject-before-verb
    purpose-for-others.4:
      say: S 我们=we | V [ 在=PROGRESSIVE ] 小声说话=whisper ， | L2 免得=so-that+not@purpose-for-other-with(免得) | S2 孩子们=child+PLURAL | V2 听见=hear 。
      not: 免得 孩子们 听见 > 免得 孩子们 不 听见 / 免得 孩子们 别 听见 @single-negative(免得) / 孩子们 听见 免得 @linker-first
    purpose-for-others.5:
      say: S 她=she | V 画=draw [ 了=PERFECTIVE ] | O [ 一张=one+CLASSIFIER ] 示意图=diagram ， | L2 [ 好=so-that:好@purpose-for-other-with(好让) ] 让=let | S2 大家=everyone | V2 [ 都=all:都 ] [ 能=can ] 明白=understand 。
    story.1:
      say: L2 为了=so-that | R2 给=for:给 新=new 餐厅=restaurant | V2 买=buy | O2 设备=equipment ， | S 汤姆=tom | V 卖掉=sell+RESULTATIVE 了=PERFECTIVE | O 他的=his 货车=van 。
    story.2:
      say: T 开业=open:开业 第一=first 晚=evening:晚 ， | P 整个=whole 街区=neighborhood | V 都=all:都 停电=stop+electricity 了=CHANGE_OF_STATE 。
    story.3:
      say: S 席尔瓦先生=mr-silva | V 带来=bring 了=PERFECTIVE | O 蜡烛=candle ， | L2 好=so-that:好 让=let | S2 汤姆=tom | V2 做饭=cook 。
    story.4:
      say: S 街上=street+on:上 唯一=only-adj 亮着=bright+DURATIVE 的=RELATIVE 窗户=window | T 很快=soon | V 吸引=attract 了=PERFECTIVE | O 好奇=curious 的=ATTRIBUTIVE 人群=crowd 。
    story.5:
      say: T 第二天=next+day 晚上=evening ， | S 汤姆=tom | M 自己=self | O 把=OBJECT 灯=light-lamp | V 关掉=turn-off 了=PERFECTIVE 。
  questions:
    - 汤姆卖掉了什么？ | 他的货车。 | 他的炉灶。 | 他的公寓。
    - 是什么把人们吸引到了餐厅？ | 窗户里的亮光。 | 饭菜的香味。 | 便宜的价格。

passing-it-on:
  title: 传话
  patterns:
    reporting-statements:
      name: 转述别人的话
      shape:
        - S 说 S V O
        - S 告诉 R S V O
      notes: content-after-verb no-linker-needed word-for-this-sense(告诉,说)
    question-inside:
      name: 把问句放进句子里
      shape:
        - S 知道 S 在 哪里
        - S 问 S 是不是 C
      notes: question-word-in-place indirect-question-with(是不是) word-not-needed(吗)
  sentences:
    reporting-statements.1:
      say: S 萨拉=sara | V 说=say@content-after-verb | S2 [ 她=she ] | C2 累坏=exhausted 了=CHANGE_OF_STATE 。
      clauses: 2=O
      not: 说 她 累坏 了 > 说 她 很 累坏 了 @word-not-needed(很) / 她 累坏 了 说 @content-after-verb / 说 她 了 累坏 @word-before-word(累坏,了)
      notes: no-linker-needed
    reporting-statements.2:
      say: S 房东=landlord | V 告诉=tell@word-for-this-sense(告诉,说) | R 我=i | S2 房租=rent-noun | V2 包括=include | O2 电费=electricity+cost-noun:费 。
      clauses: 2=O
      also:
        - 房东对我说房租包括电费
        - 房东给我说房租包括电费
        - 房东告诉我说房租包括电费
      not: 告诉 我 > 说 给 我 @word-for-this-sense(告诉,说) / 告诉 对 我 / 对 我 告诉 @verb-takes-direct-object(告诉)
    reporting-statements.3:
      say: S 妮娜=nina | V 说=say@content-after-verb | S2 她=she | M2@coverb-before-verb(对) 对=to:对 花生=peanut | C2 过敏=allergic 。
      clauses: 2=O
      also:
        - 妮娜说她花生过敏
        - 妮娜说对花生过敏
      not: 说 她 对 花生 过敏 > 她 对 花生 过敏 说 @content-after-verb / 说 她 花生 对 过敏 @word-before-noun(对) / 说 她 过敏 对 花生 @coverb-before-verb(对)
    reporting-statements.4:
      say: S 你=you | V 告诉=tell 过=EXPERIENTIAL | R 我=i | S2 酱汁=sauce | C2 不{bú}=not 辣=spicy ！
      clauses: 2=O
      also:
        - S2 C2 ， S V R
        - 你告诉我酱汁不辣
      notes: no-linker-needed
    reporting-statements.5:
      say: S 航空公司=airline | V 宣布=announce@content-after-verb | S2 航班=flight | V2 [ 将=FUTURE@reported-tense-stays ] 晚点=late:晚点 。
      clauses: 2=O
    question-inside.1:
      say: S 您=you:您+POLITE | V 知道=know | S2 最=most 近=near-adj 的=ATTRIBUTIVE 药店=pharmacy | V2 在=be:在 | P2 哪里=where@question-word-in-place | X 吗=QUESTION ？
      clauses: 2=O
      also: S2 V2 P2 ， S V X
      not: 最 近 的 药店 在 哪里 > 哪里 最 近 的 药店 在 / 哪里 在 最 近 的 药店 / 最 近 的 药店 哪里 在 @question-word-in-place
    question-inside.2:
      say: S 米娅=mia | V 问=ask | S2 送货=delivery | V2 是不是=be+not>whether@indirect-question-with(是不是) | C2 免费=free-of-charge 。
      clauses: 2=O
      also:
        - S V V2 (S2 C2)
        - 米娅问送货免费吗
      not: 送货 是不是 免费 > 如果 送货 免费 @word-for-this-sense(是不是,如果) / 送货 是不是 免费 吗 @word-not-needed(吗) / 送货 或者 免费 @indirect-question-with(是不是)
    question-inside.3:
      say: S 我=i | V 不{bú}=not 记得=remember | S2 保险=insurance | V2 [ 要=need:要>cost ] | O2 多少=how-much@question-word-in-place 钱=money | X [ 了=CHANGE_OF_STATE ] 。
      clauses: 2=O
      also:
        - S2 V2 O2 ， S V X
        - 不记得我保险要多少钱了
    question-inside.4:
      say: S 教授=professor | V 解释=explain 了=PERFECTIVE | S2 实验=experiment | M2 为什么=why@question-word-in-place | V2 失败=fail 。
      clauses: 2=O
      also:
        - S V M2 S2 V2
        - 教授解释实验为什么失败了
        - 教授解释为什么实验失败了
        - (S2 M2) V2 ， S V
        - 教授解释实验为什么失败
        - 教授解释为什么实验失败
      not: 为什么 失败 > 失败 为什么 @manner-before-verb / 为什么 失败 吗 @word-not-needed(吗) / 因为 失败 @word-for-this-sense(为什么,因为)
    question-inside.5:
      say: S [ 您=you:您+POLITE ] | V 能=can 查=check:查 [ 一下=SOFTENER ] | S2 我的=my 包裹=package | V2 到=arrive 了=PERFECTIVE | L2@linker-last 没有=not:没有>whether@indirect-question-with(没有) | X 吗=QUESTION ？
      clauses: 2=O
      also:
        - S2 V2 L2 ， S V X
        - 您能查一下我的包裹到了吗
    story.1:
      say: S 利奥=leo | V 告诉=tell | R 汤姆=tom ， | S2 一位=one+CLASSIFIER 有名=famous 的=ATTRIBUTIVE 美食=food:美食 评论家=critic | T2 今晚=tonight | V2 要=FUTURE 来=come 。
      clauses: 2=O
    story.2:
      say: S 汤姆=tom | V 不=not 知道=know | S2 评论家=critic | V2 是=be | C2 谁=who ， | L3 所以=so | S3 每位=every+CLASSIFIER 客人=guest | V3 都=all:都 得到=get 了=PERFECTIVE | O3 一份=one+CLASSIFIER 免费=free-of-charge 甜点=dessert 。
      clauses: 2=O 3=main
    story.3:
      say: T 半夜=midnight ， | S 利奥=leo | V 打电话=call | Vb@verbs-in-time-order 问=ask | T2 当晚=that+evening | V2 是不是=be+not>whether | C2 顺利=well:顺利 。
      clauses: 2=O
    story.4:
      say: S 大家=everyone | C 都=all:都 很=very 开心=delighted ， | L2 不过=but:不过 | S2 哪位=which+CLASSIFIER 客人=guest | V2 是=be | C2 评论家=critic ？
      clauses: 2=main
    story.5:
      say: X 对不起=sorry ， | S 我=i | O 把=OBJECT 日期=date | V 弄混=confuse-mix-up 了=PERFECTIVE ， | S2 评论家=critic | T2 明天=tomorrow | V2 才=only:才@only-after-with(才) 来=come 。
      clauses: 2=main
  questions:
    - 汤姆送给每位客人什么？ | 一份甜点。 | 一杯咖啡。 | 一张优惠券。
    - 利奥为什么道歉？ | 他弄错了日子。 | 他忘了付钱。 | 他把汤姆吵醒了。

at-work:
  title: 在工作中
  patterns:
    asking-someone-to:
      name: 请别人或叫别人做事
      shape:
        - S 请 O V …
        - S 让 O V …
      notes: ask-someone-with(请) ask-someone-with(让) object-between-verbs
    how-long-since:
      name: 说持续多久、从何时开始
      shape:
        - S V T 了
        - S 从+T 起 一直 V
      notes: duration-after-verb since-with(从)
  sentences:
    asking-someone-to.1:
      say: S 诺瓦克女士=ms-novak | V 请=ask-request@ask-someone-with(请) | O 米娅=mia | Vb 准备=prepare | Ob [ 一场=one+CLASSIFIER ] 汇报=presentation 。
      not: 请 米娅 准备 > 问 米娅 准备 @word-for-this-sense(请,问) / 请 准备 米娅 @object-between-verbs / 请 米娅 到 准备 @word-not-needed(到)
    asking-someone-to.2:
      say: S [ 我的=my ] 老板=boss | V 让=let>tell-instruct@ask-someone-with(让) | O 我=i | Vb 更新=update | Ob 网站=website 。
      not: 让 我 更新 > 让 更新 我 / 我 让 更新 @object-between-verbs / 说话 我 更新 @ask-someone-with(让)
    asking-someone-to.3:
      say: S 您=you:您+POLITE | V 想=want:想 让=let@ask-someone-with(让) | O 我=i | Vb 参加=attend | Ob 会议=meeting | X 吗=QUESTION ？
      also: Ob S V O Vb X
    asking-someone-to.4:
      say: S 奥马尔=omar | V 叫=tell-instruct:叫@ask-someone-with(叫) | O 学生们=student+PLURAL | Vb 不要=not:不要@negative-command-with(不要) 打断=interrupt | Ob [ 他=he ] 。
      not: 不要 打断 > 没 打断 / 不是 打断 @negative-command-with(不要) / 打断 不要 @negation-before-verb
    asking-someone-to.5:
      say: X 请=please | V 让=let+IMPERATIVE>ask-request@ask-someone-with(让) | O 他们=they | T@detail-between-verbs 星期一=monday | Ob@object-between-verbs 把=OBJECT 货物=goods | Vb 送来=deliver+DIRECTIONAL 。
      also:
        - X V O Ob T Vb
        - 请让他们星期一送来货物
        - 请他们星期一把货物送来
        - 请他们星期一送来货物
        - (T X) V O Ob Vb
        - 货物请让他们星期一送来
    how-long-since.1:
      say: S 萨拉=sara | P 在=at 这家=this+CLASSIFIER 诊所=clinic | V 工作=work | T 六=six 年=year@duration-after-verb | X 了=CHANGE_OF_STATE 。
      also:
        - 萨拉在这家诊所工作了六年
        - 萨拉为这家诊所工作六年了
        - 萨拉为这家诊所工作了六年
      not: 工作 六 年 > 六 年 工作 @duration-after-verb / 工作 为 六 年 @word-not-needed(为) / 工作 六 个 年 @word-not-needed(个)
    how-long-since.2:
      say: S 您=you:您+POLITE | V 当=act:当>be | C 记者=journalist | T@duration-after-verb 多久=how-long@duration-after-verb | X 了=CHANGE_OF_STATE ？
      also:
        - 您当了多久记者
        - 您当多久记者了
        - 记者您当多久了
        - 记者您当了多久
        - 您记者当了多久
        - 您记者当多久了
      not: 您 当 记者 多久 > 多久 您 当 记者 / 您 多久 当 记者 @duration-after-verb / 您 当 记者 什么时候 @word-for-this-sense(多久,什么时候)
    how-long-since.3:
      say: S 我们=we | T 从=from>since@since-with(从) 星期二=tuesday 起=start:起 | Tb [ 就=already:就 ] 一直=constantly:一直 | V [ 在=PROGRESSIVE ] 等=wait | O 您的=your:您的+POLITE 决定=decision 。
      also:
        - T ， S Tb V O
        - 我们从星期二就一直在等您的决定
        - 我们从星期二起就在等您的决定
        - 从星期二起，我们就在等您的决定
    how-long-since.4:
      say: L2 自从=since@since-with(自从) | S2 工厂=factory | V2 关闭=close:关闭 ， | S 他=he | T 就=then:就 一直=constantly:一直 | V 没有=none>unemployed 工作=job>unemployed 。
      also:
        - S L2 S2 V2 ， T V
        - 自从工厂关闭，他一直没有工作
        - 他自从工厂关闭，一直没有工作
        - 自从工厂关闭，他就没有工作
        - 他自从工厂关闭就没有工作
    how-long-since.5:
      say: S 我=i | V 分析=analyze | O 这些=this+PLURAL 结果=result | T [ 已经=already ] 三个=three+CLASSIFIER 小时=hour@duration-after-verb | X 了=CHANGE_OF_STATE 。
      also:
        - 这些结果我已经分析三个小时了
        - 这些结果我已经分析了三个小时
        - 我已经分析这些结果三个小时了
        - 我已经分析了这些结果三个小时
        - 我这些结果已经分析了三个小时
        - 我这些结果已经分析三个小时了
        - 我分析这些结果已经三个小时时间了
      not: 分析 这些 结果 已经 三个 小时 > 三个 小时 已经 分析 这些 结果 @duration-after-verb / 分析 这些 结果 为 三个 小时 @word-not-needed(为) / 分析 这些 结果 已经 三个 时间 @word-for-this-sense(小时,时间)
    story.1:
      say: S 诺瓦克女士=ms-novak | V 请=ask-request | O 米娅=mia | R@detail-between-verbs 为=for 一家=one+CLASSIFIER 面包店=bakery | Vb 设计=design-verb | Ob 标志=logo 。
    story.2:
      say: S 我=i | T 从=from>since 星期一=monday 起=start:起 | V 就=already:就 一直=constantly:一直 在=PROGRESSIVE 画=draw ， | L2 可=but:可>and | S2 每个=every+CLASSIFIER 想法=idea | C2 都=all:都 没用=useless ！
      clauses: 2=main
    story.3:
      say: S 诺瓦克女士=ms-novak | V 否决=reject 了=PERFECTIVE | O 十张=ten+CLASSIFIER 图=drawing:图 ， | L2 却=but:却 | V2 盯=stare 着=DURATIVE | O2 一个=one+CLASSIFIER 简单=plain 的=ATTRIBUTIVE 棕色=brown 圆圈=circle | V2b 看=look>stare 。
      clauses: 2=main
    story.4:
      say: S 我=i | V 想=want:想 请=ask-request | O 您=you:您+POLITE | Ob@object-between-verbs 把=OBJECT 这块=this+CLASSIFIER 绝妙=magnificent 的=ATTRIBUTIVE 饼干=cookie | Vb 发=send:发 | R 给=to:给 面包师=baker 。
    story.5:
      say: S 米娅=mia | V 点了点头=nod+PERFECTIVE ， | M2 暗暗=secretly | V2 感谢=thank | V3 留下=leave-behind | O3 这个=this+CLASSIFIER 印子=mark:印子 | L3 的=RELATIVE | O2 咖啡杯=coffee+cup 。
      clauses: 2=main 3=in-O2
  questions:
    - 谁需要标志？ | 一位面包师。 | 一位医生。 | 一位理发师。
    - 棕色的圆圈是什么留下的？ | 一个咖啡杯。 | 一支坏了的笔。 | 一块巧克力饼干。

then-and-now:
  title: 过去与现在
  patterns:
    past-habits:
      name: 谈过去的习惯
      shape:
        - S 以前 V O
        - S 以前 经常 V O
      notes: past-habit-with(以前) time-from-context word-not-needed(了)
    start-stop-become:
      name: 开始、停止与变化
      shape:
        - S 开始 V O 了
        - S 不 V 了
        - S 成为 C
        - S 越来越 C
      notes: start-stop-with(开始) new-situation(了) become-with(成为)
  sentences:
    past-habits.1:
      say: S 我=i | T 以前=formerly@past-habit-with(以前) | Tb 每天=every+day | V [ 都=all:都 ] 吹=play-music:吹 | O 长笛=flute 。
      also: T (S Tb) V O
      not: 以前 每天 都 吹 > 以前 每天 都 吹 了 @word-not-needed(了) / 每天 都 吹 以前 @time-before-verb / 前面 每天 都 吹 @word-for-this-sense(以前,前面)
    past-habits.2:
      say: S 席尔瓦先生=mr-silva | T 以前=formerly@past-habit-with(以前) | R 为=for 轮船=ship | V 设计=design-verb | O 发动机=engine 。
      also:
        - T S R V O
        - 席尔瓦先生以前设计轮船发动机
    past-habits.3:
      say: S 我们=we | T 以前=formerly@past-habit-with(以前) | X [ 经常=often ] | P 在=at 瀑布=waterfall 附近=near | V 游泳=swim 。
      also: T S X P V
      not: 以前 经常 在 瀑布 附近 游泳 > 经常 在 瀑布 附近 游泳 以前 @time-before-verb / 以前 经常 在 瀑布 附近 游泳 了 @word-not-needed(了) / 以前 经常 在 瀑布 附近 游泳 过 @word-not-needed(过)
    past-habits.4:
      say: S 您=you:您+POLITE | T 以前=formerly@past-habit-with(以前) | V 收集=collect | O 明信片=postcard | X 吗=QUESTION ？
      also:
        - T S V O X
        - O S T V X
    past-habits.5:
      say: S [ 我=i>my ] 父母=parent | T 以前=formerly@past-habit-with(以前) | V 不=not@negation-with(不) 锁=lock | O 门=door 。
      also: T S V O
      not: 不 锁 > 不 锁 了 @word-not-needed(了) / 不 锁 过 @word-not-needed(过) / 别 锁 @negation-with(不)
    start-stop-become.1:
      say: S 米娅=mia | V 开始=start@start-stop-with(开始) | Vb 去=go | P 健身房=gym | X 了=CHANGE_OF_STATE@new-situation(了) 。
      not: 开始 去 健身房 > 去 开始 健身房 / 健身房 去 开始 @second-verb-follows / 开始 去 着 健身房 @word-not-needed(着)
    start-stop-become.2:
      say: S 你们的=your:你们的+PLURAL 女儿=daughter | T 夜里=night:夜里 | V 不=not>stop-doing 咳嗽=cough | X 了=CHANGE_OF_STATE@new-situation(了) 吗=QUESTION ？
      also: T S V X
    start-stop-become.3:
      say: S 妮娜=nina | T 毕业=graduation 以后=after | V 想=want:想 | Vb 成为=become@become-with(成为) | C [ 一名=one+CLASSIFIER ] 研究人员=researcher 。
      also:
        - (T S V / S V T) Vb C
        - 妮娜毕业了以后想成为一名研究人员
        - 毕业了以后，妮娜想成为一名研究人员
      not: 想 成为 > 成为 想 @second-verb-follows / 想 变得 @word-for-this-sense(成为,变得) / 想 成为 了 @word-not-needed(了)
    start-stop-become.4:
      say: S 我=i | V 不=not>stop-doing 刮胡子=shave | X 了=CHANGE_OF_STATE@new-situation(了) ， | L2 [ 因为=because ] | S2 [ 我=i ] | V2 想=want:想 留=keep:留 | O2 胡子=beard 。
      also:
        - L2 S2 V2 O2 ， S V X
        - 我因为想留胡子，不刮胡子了
        - 因为我想留胡子，不刮胡子了
    start-stop-become.5:
      say: S 这个=this+CLASSIFIER 地区=region [ 的=POSSESSIVE ] 气候=climate | V [ 变得=become:变得 ] | C 越来越=more:越来越@become-with(越来越) 干燥=dry 。
      not: 越来越 干燥 > 越来越 很 干燥 @word-not-needed(很) / 干燥 越来越 @word-before-word(越来越,干燥) / 越来越 比 干燥 @word-not-needed(比)
    story.1:
      say: S 席尔瓦先生=mr-silva | T 以前=formerly 经常=often | M 跟=with 妻子=wife | P 在=at 喷泉=fountain 旁边=next-to | V 跳舞=dance 。
    story.2:
      say: S2 她=she | V2 去世=die | L2 以后=after ， | S 他=he | V 不再=stop-doing:不再 去=go | P 那里=there ， | V3 变得=become:变得 | C3 很=very 孤独=lonely 。
      clauses: 3=main
    story.3:
      say: T 一个=one+CLASSIFIER 星期天=sunday ， | S 奥马尔=omar | O 把=OBJECT 他=he | V 带=take-somewhere | P@destination-after-verb 到=to 那里=there ， | V2 开始=start | V2b 弹=play-music:弹 | O2 她=she>her 最喜欢=favorite 的=RELATIVE 歌=song 。
      clauses: 2=main
    story.4:
      say: S 奥马尔=omar 年幼=young:年幼>small 的=ATTRIBUTIVE 女儿=daughter | V 抓住=grab | O 席尔瓦先生=mr-silva 的=POSSESSIVE 手=hand ， | S2 他们=they | V2 跳起了舞=dance+PERFECTIVE 。
      clauses: 2=main
    story.5:
      say: S 我=i>my 妻子=wife | T 以前=formerly | X 也=also | V 总=always:总 踩=step-verb | O 我的=my 脚=foot ！
  questions:
    - 席尔瓦先生和妻子以前经常在哪里跳舞？ | 在喷泉旁边。 | 在桥上。 | 在自己家的花园里。
    - 现在谁跟席尔瓦先生跳舞？ | 奥马尔的女儿。 | 奥马尔的妻子。 | 奥马尔的妈妈。

the-news:
  title: 新闻
  patterns:
    what-was-done:
      name: 说事物被怎么样了
      shape:
        - S 被+E V 了
        - S 被 V 了
      notes: passive-with(被) agent-with(被) doer-before-verb
    people-in-general:
      name: 说人们一般怎么做
      shape:
        - 人们 V O
        - 不 应该 V O
      notes: people-in-general-with(人们) left-unsaid
  sentences:
    what-was-done.1:
      say: S [ 那座=that+CLASSIFIER ] 老=old 桥=bridge | E 被=PASSIVE>by@agent-with(被) 暴风雨=storm | V 损坏=damage-verb 了=PERFECTIVE 。
      also:
        - 暴风雨把那座老桥损坏了
        - 暴风雨损坏了那座老桥
      not: 被 暴风雨 损坏 了 > 损坏 了 被 暴风雨 / 被 损坏 了 暴风雨 @doer-before-verb / 把 暴风雨 损坏 了 @word-for-this-sense(被,把)
    what-was-done.2:
      say: T 昨天=yesterday | S 两名=two+CLASSIFIER 男子=man:男子 | P 在=at 边境=border | V 被=PASSIVE@passive-with(被) 逮捕=arrest [ 了=PERFECTIVE ] 。
      also: (S T P / T P S) V
      not: 被 逮捕 了 > 逮捕 被 了 / 逮捕 了 被 @word-before-word(被,逮捕) / 把 逮捕 了 @passive-with(被)
    what-was-done.3:
      say: S 图书馆=library | X@marker-before-verb(将) 将=FUTURE | T 在=at 明年=next+year | V 重建=rebuild 。
      also:
        - (S T) X V
        - 图书馆明年将重建
        - 明年图书馆将重建
        - 图书馆明年重建
        - 图书馆在明年重建
        - 明年图书馆重建
        - 明年将重建图书馆
        - 明年重建图书馆
      notes: left-unsaid
    what-was-done.4:
      say: S 一种=one+kind:种 罕见=rare [ 的=ATTRIBUTIVE ] 蜘蛛=spider | P 在=at 山洞=cave 里=in:里 | V 被=PASSIVE@passive-with(被) 发现=discover [ 了=PERFECTIVE ] 。
      also:
        - P ， S V
        - 在山洞里发现了一种罕见的蜘蛛
        - 山洞里发现了一种罕见的蜘蛛
    what-was-done.5:
      say: S 我们=we | V 没有=not:没有 被=PASSIVE@passive-with(被) 告知=tell:告知>warn | O [ 这些=this+PLURAL ] 风险=risk 。
      also: O S V
      not: 没有 被 告知 > 被 没有 告知 @word-before-word(没有,被) / 没有 告知 被 @word-before-word(被,告知) / 没有 被 告知 了 @word-not-needed(了)
    people-in-general.1:
      say: P 在=in:在 印度=india ， | S 人们=people@people-in-general-with(人们) | M 用=use>with 很多=many 不同=different [ 的=ATTRIBUTIVE ] 香料=spice | V 做饭=cook 。
      also:
        - (P S) (M V)
        - 印度的人们用很多不同香料做饭
        - 印度的人们做饭用很多不同香料
        - 在印度，人们用很多的不同香料做饭
    people-in-general.2:
      say: S 人们=people@people-in-general-with(人们) | V 浪费=waste | O 大量=big+amount:量>huge+amount [ 的=ATTRIBUTIVE ] 食物=food 。
      also:
        - 人们大量浪费食物
        - 大量的食物被人们浪费
      not: 人们 浪费 > 浪费 人们 @subject-before-verb / 一个 人们 浪费 @word-not-needed(一个) / 人们 被 浪费 @word-not-needed(被)
    people-in-general.3:
      say: V 不=not 应该=should | O@object-between-verbs 每个=every+CLASSIFIER 新闻标题=headline | Vb 都=all:都@sums-up-before-verb(都) 相信=believe 。
      also: 不应该相信每个新闻标题
      not: 不 应该 > 一 不 应该 @word-not-needed(一) / 没 应该 / 别 应该 @negation-with(不)
      notes: left-unsaid
    people-in-general.4:
      say: P [ 在=at ] 这里=here ， | S [ 人们=people@people-in-general-with(人们) ] | T 通常=normally | M 怎么=how | V 庆祝=celebrate | O 婚礼=wedding ？
      also: (P S T) M V O
      not: 人们 通常 怎么 庆祝 > 人们 通常 庆祝 怎么 @manner-before-verb / 通常 怎么 庆祝 人们 @subject-before-verb / 人们 通常 什么 庆祝 @word-for-this-sense(怎么,什么)
    people-in-general.5:
      say: P 在=in:在 沿海=coastal [ 的=ATTRIBUTIVE ] 村庄=village:村庄 ， | S 人们=people@people-in-general-with(人们) | T 一般=generally | V 吃=eat | O 鱼=fish | M 更多=more:更多 。
      also:
        - P ， (S T V O / T S V O / S V O T) M
        - 在沿海的村庄，人们一般吃更多鱼
        - 在沿海村庄，人们一般吃更多的鱼
        - (S P T / T P S) V O M
        - 在沿海村庄，一般人们吃更多的鱼
        - 人们在沿海村庄一般吃更多的鱼
        - 沿海村庄的人们一般吃鱼更多
        - 沿海村庄的人们一般吃更多鱼
        - 在沿海村庄，人们一般吃的鱼更多
        - 在沿海村庄，人们吃的鱼一般更多
    story.1:
      say: S 人们=people | T 很少=rarely | V 读=read | O 利奥=leo 那些=that+PLURAL 关于=about 经济=economy 的=ATTRIBUTIVE 严肃=serious:严肃 文章=article 。
    story.2:
      say: T 有一天=one-day ， | S 他=he | V 爬上=climb+DIRECTIONAL | O 树=tree | Vb@verbs-in-time-order 去=go>so-that 救=rescue | Ob 一只=one+CLASSIFIER 鹦鹉=parrot ， | L2 结果=result>and | V2 下不来=can+not+descend 了=CHANGE_OF_STATE 。
      clauses: 2=main
    story.3:
      say: S 鹦鹉=parrot | V 飞回=fly+back 了=PERFECTIVE | P 家=home ， | S2 利奥=leo | L2 却=but:却 | E2 被=PASSIVE>by 消防员=firefighter | V2 救=rescue 了=PERFECTIVE 下来=descend 。
      clauses: 2=main
    story.4:
      say: T 第二天=next+day 早上=morning ， | S 他的=his 照片=photo | V 被=PASSIVE 印=print | P@destination-after-verb 在=at 了=PERFECTIVE 每=every 一份=one+CLASSIFIER 报纸=newspaper 上=on:上>in 。
    story.5:
      say: T 十年=ten+year 了=CHANGE_OF_STATE ， | S 我=i | Tb 终于=finally | V 成=become:成>be | C 名人=celebrity | X 了=CHANGE_OF_STATE ！
  questions:
    - 利奥的文章是关于什么的？ | 经济。 | 野生动物。 | 名人。
    - 鹦鹉后来怎么样了？ | 它飞回了家。 | 它被消防员抓住了。 | 它一直待在树上。

guessing:
  title: 猜测
  patterns:
    what-may-be:
      name: 说可能的情况
      shape:
        - S 可能 V O
        - 可能 S V O
      notes: possibility-with(可能) adverb-before-verb
    must-or-seems:
      name: 说一定如此或似乎如此
      shape:
        - S 一定 V O
        - S 好像 很 C
        - S 看起来 很 C
      notes: deduction-with(一定) seeming-with(好像)
  sentences:
    what-may-be.1:
      say: S 钥匙=key | X 可能=may@possibility-with(可能) | V 在=be:在 | P 你的=your 背包=backpack 里=in:里 。
      also:
        - X S V P
        - 钥匙有可能在你的背包里
        - 有可能钥匙在你的背包里
      not: 可能 在 > 在 可能 @adverb-before-verb / 可能 @word-needed(在) / 可能 有 @word-for-this-sense(在,有)
    what-may-be.2:
      say: S 您=you:您+POLITE | X 可能=may@possibility-with(可能) | V 有=have | O 轻微=mild [ 的=ATTRIBUTIVE ] 感染=infection 。
      also:
        - X S V O
        - 您有可能轻微感染
      not: 可能 有 轻微 的 感染 > 可以 有 轻微 的 感染 @word-for-this-sense(可能,可以) / 有 轻微 的 可能 感染 @adverb-before-verb / 可能 轻微 的 感染 有 @object-after-verb
    what-may-be.3:
      say: T 今晚=tonight | X 可能=may@possibility-with(可能) | V [ 会=FUTURE ] 有=exist | O@existing-thing-after-verb 暴风雪=snowstorm 。
      also: X T V O
    what-may-be.4:
      say: V 别=not:别+IMPERATIVE 吃=eat | O 那些=that+PLURAL 蘑菇=mushroom ， | L2 [ 因为=because ] | S2 [ 它们=they:它们 ] | X2 可能=may@possibility-with(可能) | C2 有毒=poisonous 。
      also: (V O) ， L2 (S2 X2) C2
    what-may-be.5:
      say: S 我们=we | X 可能=may@possibility-with(可能) | T [ 在=at ] 日落=sunset 之前=before | V 到不了=not+reach:到@result-reachable(不) | P 港口=harbor 。
      also: (S X T) V P
      not: 在 日落 之前 到不了 > 在 之前 日落 到不了 @word-after-noun(之前) / 到不了 在 日落 之前 @time-before-verb / 在 日落 之前 不{bú} 到不了 @single-negative(到不了)
    must-or-seems.1:
      say: S 您=you:您+POLITE | X 一定=must-deduction@deduction-with(一定) | M@coverb-before-verb(为) 为=for 女儿=daughter | V [ 感到=feel>be ] | C 非常=very:非常 骄傲=proud 。
      also:
        - 您一定非常为女儿感到骄傲
        - S M X V C
      not: 一定 为 女儿 感到 > 一定 女儿 感到 @word-needed(为) / 为 女儿 感到 一定 @adverb-before-verb / 一定 女儿 为 感到 @word-before-noun(为)
    must-or-seems.2:
      say: S 诺瓦克女士=ms-novak | X 好像=seem@seeming-with(好像) | M@coverb-before-verb(对) 对=to:对>with 我的=my 进步=progress | C [ 很=very ] 满意=satisfied 。
      also:
        - (S X M) C
        - 诺瓦克女士好像很满意我的进步
        - 好像诺瓦克女士很满意我的进步
      not: 对 我的 进步 很 满意 > 很 满意 对 我的 进步 @coverb-before-verb(对) / 跟 我的 进步 很 满意 @verb-takes-preposition(满意,对) / 我的 进步 对 很 满意 @word-before-noun(对)
    must-or-seems.3:
      say: P 这些=this+PLURAL 计算=calculation [ 里=in:里 ] | X 一定=must-deduction@deduction-with(一定) | V 有=exist | O@existing-thing-after-verb 错误=mistake 。
    must-or-seems.4:
      say: S 这家=this+CLASSIFIER 酒店=hotel [ 的=POSSESSIVE ] 价格=price | V 看起来=look-seem>seem@seeming-with(看起来) | C [ 很=very ] 合理=reasonable 。
      also:
        - V S C
        - 这家酒店看起来价格很合理
    must-or-seems.5:
      say: S 这个=this+CLASSIFIER 手镯=bracelet | C 非常=very:非常 便宜=cheap ， | L2 [ 所以=so ] | X2 一定=must-deduction@deduction-with(一定) | V2 是=be | C2 假=fake 的=NOMINALIZER 。
      clauses: 2=main
      not: 一定 是 假 的 > 必须 是 假 @word-for-this-sense(一定,必须) / 是 假 一定 的 / 是 一定 假 的 @adverb-before-verb
    story.1:
      say: S 萨拉=sara | V 回到=return:回+RESULTATIVE>come | P 家=home ， | P2 在=at 桌子=table 上=on:上 | V2 发现=discover>find 了=PERFECTIVE | O2 一个=one+CLASSIFIER 奇怪=strange 的=ATTRIBUTIVE 黑色=black 物体=object 。
      clauses: 2=main
    story.2:
      say: S 她=she | V 觉得=think | S2 这=this>it | X2 可能=may | V2 是=be | C2 奥马尔=omar 上课=lesson:上课 讲=explain:讲>about 火山=volcano 用=use 的=RELATIVE 石头=rock 。
      clauses: 2=O
    story.3:
      say: S 这=this 东西=thing | X 一定=must-deduction | V 有=have>be | O 一百万=million:一百万 年=year | Xb 了=CHANGE_OF_STATE ！
    story.4:
      say: S 奥马尔=omar | X 好像=seem | C 有点=a-little:有点 尴尬=embarrassed ， | M2 默默=silently>quietly 地=ADVERBIAL | P2 在=at 上面=on:上面 | V2 插=put:插 了=PERFECTIVE | O2 一根=one+CLASSIFIER 蜡烛=candle 。
      clauses: 2=main
    story.5:
      say: S 萨拉=sara | V 吻=kiss 了=PERFECTIVE | O 他=he ， | L2 然后=then>and | M2 勇敢=bravely 地=ADVERBIAL | V2 吃=eat 了=PERFECTIVE | O2 一块=one+piece 自己的=own>her 生日=birthday 蛋糕=cake 。
      clauses: 2=main
  questions:
    - 萨拉以为那个东西是什么？ | 一块石头。 | 一顶帽子。 | 一个玩具。
    - 那个东西其实是什么？ | 一个蛋糕。 | 一盏灯。 | 一个面包。

obstacles:
  title: 困难
  patterns:
    too-or-enough:
      name: 说过度或足够
      shape:
        - S 太 C 了
        - S 不 够 C
        - S 有 足够 的 O
      notes: too-much-with(太) enough-with(够)
    against-expectation:
      name: 说尽管如此，事情依然成立
      shape: 虽然 … ， 但是 S V
      notes: although-with(虽然) fixed-pair(虽然,但是) clause-before-main
  sentences:
    too-or-enough.1:
      say: S 这条=this+CLASSIFIER 街=street | M@coverb-before-verb(对) 对=for:对 公交车=bus 来说=for:对+PART | C 太=too@too-much-with(太) 窄=narrow [ 了=EMPHASIS ] 。
      also:
        - M ， S C
        - 这条街对公交车太窄了
      not: 太 窄 > 窄 太 @word-before-word(太,窄) / 太 很 窄 @word-not-needed(很) / 太 多 窄 @word-not-needed(多)
    too-or-enough.2:
      say: S [ 这把=this+CLASSIFIER ] 刀=knife | C 不{bú}=not 够=enough@enough-with(够) 锋利=sharp ， | V2 切不动=can+not+cut@result-reachable(不) | O2 菠萝=pineapple 。
      clauses: 2=main
      also: S C ， O2 V2
      not: 不{bú} 够 锋利 > 不{bù} 锋利 够 @word-before-word(够,锋利) / 够 不{bù} 锋利 @word-before-word(不,够) / 没 够 锋利 @negation-with(不)
    too-or-enough.3:
      say: S 我=i | V 没有=not+have | O 足够=enough:足够@enough-with(足够) 的=ATTRIBUTIVE 耐心=patience | Vb 下=play:下 | Ob 国际象棋=chess 。
      also:
        - S Vb Ob V O
        - Vb Ob ， S V O
        - 我没有耐心下国际象棋
        - 我没有足够耐心下国际象棋
        - 我下国际象棋没有足够耐心
        - 下国际象棋，我没有足够耐心
        - 我没有下国际象棋的耐心
        - 我没有下国际象棋的足够耐心
      not: 足够 的 耐心 > 耐心 足够 / 耐心 的 足够 @word-before-noun(足够) / 足够 地 耐心 @word-for-this-sense(的,地)
    too-or-enough.4:
      say: P 海洋=ocean [ 里=in:里 ] | V 有=exist | O@existing-thing-after-verb 太=too@too-much-with(太) 多=much 塑料=plastic 。
      also: 海洋里塑料太多
    too-or-enough.5:
      say: S 您=you:您+POLITE>your 儿子=son | T [ 已经=already ] | C 大=big>old 到=to>enough@enough-with(到) | V2 可以=can:可以 独自=alone 旅行=travel | X 了=CHANGE_OF_STATE 吗=QUESTION ？
      also: 您儿子已经可以独自旅行了吗
    against-expectation.1:
      say: L2 虽然=although@although-with(虽然) | S2 小路=path | C2 很=very 陡=steep ， | L 但是=but@fixed-pair(虽然,但是) | S 我们=we | X 还是=nevertheless | V 到达=reach 了=PERFECTIVE | P 山顶=summit>top 。
      also:
        - S2 L2 C2 ， L S X V P
        - 虽然小路很陡，但是我们还是到达山顶了
        - 虽然小路很陡，我们还是到达了山顶
        - 小路虽然很陡，我们还是到达了山顶
        - 小路很陡，但是我们还是到达了山顶
        - 虽然小路很陡，我们还是到达山顶了
        - 小路虽然很陡，但是我们还是到达山顶了
        - 虽然小路很陡，但是我们到达了山顶
        - 小路虽然很陡，但是我们到达了山顶
        - 小路很陡，但是我们到达了山顶
        - 虽然小路很陡，但是我们到达山顶了
        - 小路虽然很陡，但是我们到达山顶了
        - 小路虽然很陡，我们还是到达山顶了
      not: 但是 我们 > 所以 我们 / 而且 我们 @fixed-pair(虽然,但是) / 我们 但是 @linker-first
    against-expectation.2:
      say: L2 虽然=although@although-with(虽然) | S2 她=she | C2 [ 很=very ] 有才华=talented ， | L 但是=but@fixed-pair(虽然,但是) | C 不{bú}=not 太=too>much 自信=confidence 。
      also:
        - S2 L2 C2 ， L C
        - L2 C2 ， L S2 C
        - 她很有才华，但是不太自信
      not: 但是 > 所以 / 而且 / 和 @fixed-pair(虽然,但是)
    against-expectation.3:
      say: L2 虽然=although@although-with(虽然) | T2 经常=often | C2@no-verb-be 压力很大=stressful ， | L 但是=but@fixed-pair(虽然,但是) | S 我=i | V 热爱=love:热爱 | O 我的=my 职业=profession 。
      also:
        - 我热爱我的职业，虽然经常压力很大
        - (L2 S) T2 C2 ， L V O
    against-expectation.4:
      say: L2 虽然=although@although-with(虽然) | S2 他们=they | T2 经常=often | V2 吵架=argue ， | L 但是=but@fixed-pair(虽然,但是) | M 互相=each-other | V 尊重=respect-verb 。
      also:
        - S2 L2 T2 V2 ， L M V
        - L2 T2 V2 ， L S2 M V
        - 他们经常吵架，但是互相尊重
      not: 但是 互相 尊重 > 所以 互相 尊重 / 和 互相 尊重 @fixed-pair(虽然,但是) / 但是 尊重 互相 @word-before-word(互相,尊重)
    against-expectation.5:
      say: L2 虽然=although@although-with(虽然) | S2 我=i | V2 戴=wear:戴 着=DURATIVE | O2 头盔=helmet ， | L 但是=but | S 他=he | X 还是=nevertheless | V 认出=recognize 了=PERFECTIVE | O 我=i 。
      also:
        - S2 L2 V2 O2 ， L S X V O
        - 虽然我戴着头盔，但是他还是认出我了
        - 虽然我戴着头盔，但是他认出了我
        - 我戴着头盔，但是他还是认出了我
        - 我虽然戴着头盔，但是他还是认出我了
        - 我虽然戴着头盔，但是他认出了我
        - 他还是认出了我，虽然我戴着头盔
        - 他认出了我，虽然我戴着头盔
        - 虽然我戴着头盔，他还是认出了我
        - 我虽然戴着头盔，他还是认出了我
        - 虽然我戴着头盔，他还是认出我了
        - 我虽然戴着头盔，他还是认出我了
        - 我戴着头盔，但是他认出了我
        - 虽然戴着头盔，但是他还是认出了我
    story.1:
      say: S 汤姆=tom 的=POSSESSIVE 餐厅=restaurant | C 太=too 小=small ， | V2 办不了=can+not+hold-event | O2 妮娜=nina 的=POSSESSIVE 生日=birthday 聚会=party 。
      clauses: 2=main
    story.2:
      say: L2 虽然=although | S2 食物=food | V2 够=enough | O2 大家=everyone 吃=eat ， | L 但是=but | S 他=he | V 只=only 有=have | O 十二=twelve 把=CLASSIFIER 椅子=chair 。
    story.3:
      say: S2 席尔瓦先生=mr-silva | L2 虽然=although | V2 讨厌=hate | O2 吵闹=loud:吵闹 的=ATTRIBUTIVE 音乐=music ， | L 却=but:却 | M 慷慨=generously 地=ADVERBIAL | V 借出=lend:借出>offer 了=PERFECTIVE | O 自己的=own>his 花园=garden 。
    story.4:
      say: T 半夜=midnight ， | S 学生们=student+PLURAL | C 太=too 累=tired 了=EMPHASIS ， | V2 跳不动=can+not+dance 了=CHANGE_OF_STATE ， | S3 音乐=music | V3 也=also 停=stop 了=PERFECTIVE 。
      clauses: 2=main 3=main
    story.5:
      say: X 请=please | V 再=again:再>more 放=play-music:放+IMPERATIVE | O 一首=one+CLASSIFIER 歌=song | Xb@particle-last(吧) 吧=SOFTENER ， | M2 大声=loudly 一点=a-little ！
      clauses: 2=main
  questions:
    - 汤姆的什么东西不够？ | 椅子。 | 食物。 | 盘子。
    - 半夜的时候，谁还想听音乐？ | 席尔瓦先生。 | 妮娜。 | 学生们。
