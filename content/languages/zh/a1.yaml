first-sentences:
  title: 最初的句子
  patterns:
    who-does-what:
      name: 谁做什么
      shape: S V O
      notes: subject-before-verb object-after-verb time-from-context
    who-someone-is:
      name: 某人是谁
      shape: S 是 C
      notes: be-for-identity(是) complement-after-verb word-never-changes(是)
  sentences:
    who-does-what.1:
      say: S 米娅=mia | V 喝=drink | O 茶=tea@object-after-verb 。
      not: 米娅 喝 茶 > 米娅 茶 喝 @object-after-verb / 喝 米娅 茶 @subject-before-verb / 茶 喝 米娅 @subject-first
    who-does-what.2:
      say: S 我=i | V 说=speak@word-never-changes(说) | O 英语=english 。
      not: 我 说 英语 > 我 英语 说 @object-after-verb / 说 我 英语 @subject-before-verb / 英语 说 我 @subject-first
    who-does-what.3:
      say: S 我们=we | V 需要=need | O [ 一{yí}=one 辆=CLASSIFIER@classifier-for-noun(辆,出租车) ] 出租车=taxi 。
      also: 我们需要辆出租车
    who-does-what.4:
      say: S 奥马尔=omar | V 买=buy | O 面包=bread@object-after-verb 。
      not: 奥马尔 买 面包 > 奥马尔 面包 买 @object-after-verb / 买 奥马尔 面包 @subject-before-verb / 面包 买 奥马尔 @subject-first
    who-does-what.5:
      say: S 孩子们=child+PLURAL@plural-with(们) | V 吃=eat | O 苹果=apple 。
      not: 孩子们 吃 苹果 > 孩子们 吃 苹果们 @word-not-needed(们) / 孩子们 苹果 吃 @object-after-verb / 吃 孩子们 苹果 @subject-before-verb
    who-someone-is.1:
      say: S 萨拉=sara | V 是=be@be-for-identity(是) | C 医生=doctor 。
      not: 是 医生 > 医生 是 @complement-after-verb / 在 医生 @word-for-this-sense(是,在) / 很 医生 @be-for-identity(是)
    who-someone-is.2:
      say: S 我=i | V 是=be@be-for-identity(是) | C 学生=student 。
      not: 是 学生 > 学生 是 @complement-after-verb / 在 学生 @word-for-this-sense(是,在) / 很 学生 @be-for-identity(是)
    who-someone-is.3:
      say: S 他=he | V 是=be@word-never-changes(是) | C 老师=teacher 。
      not: 是 老师 > 老师 是 @complement-after-verb / 很 老师 @be-for-identity(是) / 在 老师 @word-for-this-sense(是,在)
    who-someone-is.4:
      say: S 我们=we | V 是=be@word-never-changes(是) | C 邻居=neighbor 。
      not: 是 邻居 > 是 邻居们 @word-not-needed(们) / 在 邻居 @word-for-this-sense(是,在) / 很 邻居 @be-for-identity(是)
    who-someone-is.5:
      say: S 你=you | V 是=be@be-for-identity(是) | C [ 个=CLASSIFIER ] 画家=artist ！
    story.1:
      say: S 汤姆=tom 和=and 米娅=mia | V 是=be | C 邻居=neighbor 。
    story.2:
      say: S 汤姆=tom | V 做=make>cook 了=PERFECTIVE | O 一{yì}=one 条=CLASSIFIER 鱼=fish 。
    story.3:
      say: S 米娅=mia | V 打开=open | O 窗户=window 。
    story.4:
      say: S 一{yì}=one 只{zhī}=CLASSIFIER 猫=cat | V 偷走=steal+RESULTATIVE 了=PERFECTIVE | O 鱼=fish ！
    story.5:
      say: S 汤姆=tom 和=and 米娅=mia | V 都=both 笑=laugh 了=PERFECTIVE 。
    story.6:
      say: S 他们=they | V 吃=eat | O 面包=bread 。
    story.7:
      say: T 现在=now | S 他们=they | V 是=be | C 朋友=friend | X 了=CHANGE_OF_STATE@new-situation(了) 。
  questions:
    - 谁打开了窗户？ | 米娅。 | 汤姆。 | 猫。
    - 汤姆和米娅吃什么？ | 面包。 | 鱼。 | 苹果。

daily-life:
  title: 日常生活
  patterns:
    saying-when:
      name: 说明时间
      shape:
        - S T V O
        - T S V O
      notes: time-before-verb time-first
    saying-where:
      name: 说明地点
      shape:
        - S 在+P V
        - S 在 P
      notes: coverb-before-verb(在) place-marker(在) position-noun(上)
      forms:
        - 桌子 → 在桌子上
        - 床 → 在床下面
        - 家 → 在家
  sentences:
    saying-when.1:
      say: S 妮娜=nina | T 早上=morning@time-before-verb | V 跑步=run:跑步 。
      also:
        - T S V
        - 妮娜在早上跑步
        - 在早上，妮娜跑步
      not: 早上 跑步 > 跑步 早上 / 跑步 在 早上 @time-before-verb / 早上 里 跑步 @word-not-needed(里)
    saying-when.2:
      say: S 我=i | T 今天=today@time-before-verb | V 工作=work 。
      also: T S V
      not: 我 今天 工作 > 我 工作 今天 @time-before-verb / 今天 工作 我 / 工作 我 今天 @subject-before-verb
    saying-when.3:
      say: S 银行=bank | T 九=nine 点=oclock@word-before-word(九,点) | V 开门=open:开门 。
      also: T S V
      not: 九 点 开门 > 开门 九 点 @time-before-verb / 点 九 开门 @word-before-word(九,点) / 九 小时 开门 @word-for-this-sense(点,小时)
    saying-when.4:
      say: S 我们=we | T 星期天=sunday@time-before-verb | V 踢=play:踢 | O 足球=soccer 。
      also: T S V O
      not: 星期天 踢 足球 > 踢 足球 星期天 / 踢 星期天 足球 @time-before-verb / 星期天 足球 踢 @object-after-verb
    saying-when.5:
      say: S 他=he | T 晚上=evening>night@time-before-verb | V 写作=write:写作 。
      also: T S V
    saying-where.1:
      say: S 萨拉=sara | P 在=at@coverb-before-verb(在) 医院=hospital | V 工作=work 。
      not: 在 医院 工作 > 医院 在 工作 @word-before-noun(在) / 工作 医院 @word-needed(在) / 工作 医院 在 @coverb-before-verb(在)
    saying-where.2:
      say: S 我=i | V 住=live | P@destination-after-verb 在=at@place-marker(在) 河=river 边=side>near 。
      also:
        - S P V
        - 我住河边
    saying-where.3:
      say: S 钥匙=key | V 在=be:在@place-marker(在) | P 桌子=table 上=on:上@position-noun(上) 。
      also: 钥匙是在桌子上
      not: 在 桌子 上 > 在 上 桌子 @word-after-noun(上) / 是 桌子 上 @word-for-this-sense(在,是) / 在 桌子 @word-needed(上)
    saying-where.4:
      say: S 猫=cat | P 在=at 床=bed 下面=under@position-noun(下面) | V 睡觉=sleep 。
      not: 在 床 下面 睡觉 > 睡觉 在 床 下面 @coverb-before-verb(在) / 在 下面 床 睡觉 @word-after-noun(下面) / 床 下面 在 睡觉 @word-before-noun(在)
    saying-where.5:
      say: S 我们=we | V 在=be:在@place-marker(在) | P 家=home 。
      also: 我们是在家
      not: 我们 在 家 > 我们 是 家 @word-for-this-sense(在,是) / 我们 家 在 @place-after-verb / 家 在 我们 @subject-first
    story.1:
      say: S 奥马尔=omar | P 在=at 学校=school | V 工作=work 。
    story.2:
      say: T 今天=today | S 他=he | V 起=wake-up:起 | M@result-after-verb 晚=late-adv 了=PERFECTIVE 。
    story.3:
      say: S 他=he | P 在=at 公交车=bus 上=on:上 | V 吃=eat | O 早饭=breakfast 。
    story.4:
      say: T 八=eight 点=oclock ， | S 他=he | V 在=be:在 | P 教室=classroom 里=in:里 。
    story.5:
      say: L 但是=but | S 孩子们=child+PLURAL | V 不{bú}=not 在=be:在 | P 那里=there 。
    story.6:
      say: T 九=nine 点=oclock ， | S 萨拉=sara | V 打来电话=call+DIRECTIONAL 。
    story.7:
      say: X 奥马尔=omar ， | T 今天=today | V 放假=holiday:放假 ！
  questions:
    - 奥马尔在哪里吃早饭？ | 在公交车上。 | 在家里。 | 在学校。
    - 萨拉什么时候打来电话？ | 九点。 | 八点。 | 晚上。

yes-and-no:
  title: 是与不是
  patterns:
    saying-no:
      name: 表示否定
      shape: S 不 V O
      notes: negation-with(不) negation-before-verb
      forms:
        - 吃 → 不吃
        - 是 → 不是
        - 在 → 不在
    yes-no-questions:
      name: 问“是不是”
      shape: S V O 吗 ？
      notes: question-with(吗) question-particle-last(吗)
  sentences:
    saying-no.1:
      say: S 我=i | V 不=not@negation-with(不) 吃=eat | O 肉=meat 。
      not: 不 吃 肉 > 吃 不{bú} 肉 / 不{bú} 肉 吃 @negation-before-verb / 别 吃 肉 @word-for-this-sense(不,别)
    saying-no.2:
      say: S 米娅=mia | V 不=not@negation-with(不) 喝=drink | O 咖啡=coffee 。
      not: 不 喝 咖啡 > 喝 不 咖啡 / 不 咖啡 喝 @negation-before-verb / 无 喝 咖啡 @negation-with(不)
    saying-no.3:
      say: X 对不起=sorry ， | S 我=i | V 不=not@negation-with(不) 明白=understand 。
      also: S V ， X
    saying-no.4:
      say: S 我们=we | V 不{bú}=not@negation-before-verb 是=be | C 游客=tourist 。
      not: 不{bú} 是 > 是 不{bù} @negation-before-verb / 没 是 @negation-with(不) / 不{bù} @word-needed(是)
    saying-no.5:
      say: S 手机=phone:手机 | V 不{bú}=not@negation-before-verb 在=be:在 | P 包=bag 里=in:里 。
      not: 不{bú} 在 包 里 > 在 不{bù} 包 里 @negation-before-verb / 不{bù} 包 里 @word-needed(在) / 不{bú} 在 里 包 @word-after-noun(里)
    yes-no-questions.1:
      say: S 您=you:您+POLITE@polite-you(您) | V 会=can:会 说=speak | O 英语=english | X 吗=QUESTION@question-with(吗) ？
      also:
        - 您会英语吗
        - 您说英语吗
        - O S V X
        - 英语您会吗
        - 会说英语吗
      not: 您 会 说 英语 吗 > 会 您 说 英语 吗 / 吗 您 会 说 英语 / 您 会 说 吗 英语 @question-particle-last(吗)
    yes-no-questions.2:
      say: S [ 你=you ] | V 需要=need | O 帮助=help-noun | X 吗=QUESTION@question-with(吗) ？
      not: 需要 帮助 吗 > 吗 需要 帮助 / 需要 吗 帮助 @question-particle-last(吗) / 需要 对 帮助 吗 @verb-takes-direct-object(需要)
    yes-no-questions.3:
      say: S 火车=train | P 在=at 这里=here | V 停=stop | X 吗=QUESTION@question-with(吗) ？
      also:
        - S V P X
        - 这里火车停吗
        - 火车停这里吗
        - 火车这里停吗
    yes-no-questions.4:
      say: S 利奥=leo | V 在=be:在 | P 酒店=hotel | X 吗=QUESTION@question-with(吗) ？
      not: 利奥 在 酒店 吗 > 吗 利奥 在 酒店 / 利奥 吗 在 酒店 / 利奥 在 吗 酒店 @question-particle-last(吗)
    yes-no-questions.5:
      say: S 他们=they | V 知道=know | O 地址=address | X 吗=QUESTION@question-with(吗) ？
      also: O S V X
    story.1:
      say: S 猫=cat | V 不=not 吃=eat 东西=thing ， | S2 席尔瓦先生=mr-silva | R2 给=to:给 萨拉=sara | V2 打电话=call 。
      clauses: 2=main
    story.2:
      say: S 猫=cat | V 需要=need | O 吃=eat>take-medicine 药=medicine | X 吗=QUESTION ？
    story.3:
      say: X 对不起=sorry ， | S 我=i | V 不=not 知道=know 。
    story.4:
      say: T 晚上=evening ， | S 萨拉=sara | P 在=at 花园=garden 里=in:里 | V 看见=see 了=PERFECTIVE | O 汤姆=tom 和=and 猫=cat 。
    story.5:
      say: X 汤姆=tom ， | S 你=you | V 喂=feed | O 这=this 只{zhī}=CLASSIFIER 猫=cat | Xb 吗=QUESTION ？
    story.6:
      say: X 对=yes:对 ， | S 米娅=mia | Xb 也=also | V 喂=feed | O 它=it>cat 。
    story.7:
      say: X 席尔瓦先生=mr-silva ， | S 猫=cat | V 不=not 需要=need | O 看=see:看 医生=doctor ！
  questions:
    - 萨拉在哪里看见了猫？ | 在花园里。 | 在床下面。 | 在河边。
    - 谁喂这只猫？ | 汤姆和米娅。 | 萨拉和奥马尔。 | 利奥和妮娜。

family:
  title: 家人
  patterns:
    having-something:
      name: 说自己有什么
      shape:
        - S 有 O
        - S 没 有 O
      notes: have-with(有) negation-with(没)
      forms: 有 → 没有
    whose-it-is:
      name: 说明是谁的
      shape: S 是 … 的 C
      notes: possession-with(的) owner-before-thing
      forms:
        - 我 → 我的
        - 萨拉 → 萨拉的丈夫
        - 她的妈妈 → 她妈妈
  sentences:
    having-something.1:
      say: S 汤姆=tom | V 有=have@have-with(有) | O [ 一{yì}=one 只{zhī}=CLASSIFIER@classifier-for-noun(只,狗) ] 狗=dog 。
      also: 汤姆有只狗
      not: 有 一 只 狗 > 一 只 狗 有 @object-after-verb / 有 一 狗 只 @word-before-noun(只) / 在 一 只 狗 @have-with(有)
    having-something.2:
      say: S 我=i | V 有=have@have-with(有) | O [ 一{yí}=one 个=CLASSIFIER ] 哥哥=older-brother 。
      also: 我有个哥哥
    having-something.3:
      say: S 您=you:您+POLITE | V 有=have@have-with(有) | O 孩子=child | X 吗=QUESTION ？
      not: 有 孩子 吗 > 有 吗 孩子 / 吗 有 孩子 @question-particle-last(吗) / 有 孩子们 吗 @word-not-needed(们)
    having-something.4:
      say: S 他们=they | V 有=have@have-with(有) | O [ 一{yí}=one 个=CLASSIFIER ] 女儿=daughter 。
      also: 他们有个女儿
    having-something.5:
      say: S 我们=we | V 没=not:没@negation-with(没) [ 有=have ] | O 车=car 。
      not: 没 有 > 不 有 / 不 @negation-with(没) / 有 没 @negation-before-verb
    whose-it-is.1:
      say: S 这=this | V 是=be | C 我=i>my [ 的=POSSESSIVE@possession-with(的) ] 家人=family 。
      not: 我 的 家人 > 家人 的 我 / 家人 我 的 @owner-before-thing / 的 我 家人 @possession-with(的)
    whose-it-is.2:
      say: S 奥马尔=omar | V 是=be | C 萨拉=sara [ 的=POSSESSIVE@possession-with(的) ] 丈夫=husband 。
      also: C V S
      not: 萨拉 的 丈夫 > 丈夫 的 萨拉 / 丈夫 萨拉 的 @owner-before-thing / 的 萨拉 丈夫 @possession-with(的)
    whose-it-is.3:
      say: S 这=this | V 是=be | C 你=you>your 的=POSSESSIVE@possession-with(的) 雨伞=umbrella | X 吗=QUESTION ？
      also: 这雨伞是你的吗
      not: 你 的 雨伞 > 雨伞 的 你 / 雨伞 你 @owner-before-thing / 的 你 雨伞 @possession-with(的)
    whose-it-is.4:
      say: S 她=she>her [ 的=POSSESSIVE@possession-with(的) ] 妈妈=mother | V 是=be | C 护士=nurse 。
    whose-it-is.5:
      say: S 我们=we>our [ 的=POSSESSIVE@possession-with(的) ] 父母=parent | V 有=have | O [ 一{yí}=one 个=CLASSIFIER ] 农场=farm 。
      also:
        - 我们的父母有个农场
        - 我们父母有农场
    story.1:
      say: S 米娅=mia | P 在=at 席尔瓦先生=mr-silva 的=POSSESSIVE 书=book 里=in:里 | V 发现=discover>find 了=PERFECTIVE | O 一{yì}=one 张=CLASSIFIER 照片=photo 。
    story.2:
      say: P 照片=photo 上=on:上>in ， | S 一{yí}=one 个=CLASSIFIER 年轻=young 男人=man | V 坐=sit>be | Pb@destination-after-verb 在=at 摩托车=motorcycle 上=on:上 。
    story.3:
      say: S 这=this | V 是=be | C 您=you:您+POLITE>your 儿子=son | X 吗=QUESTION ？
    story.4:
      say: X 不=no ， | S 那=that | V 是=be | C 我=i ！
    story.5:
      say: S 摩托车=motorcycle | V 在=be:在 | P 我=i>my 的=POSSESSIVE 车库=garage 里=in:里 ， | S2 我=i | V2 有=have | O2 钥匙=key 。
      clauses: 2=main
    story.6:
      say: S 您=you:您+POLITE | T 今天=today | V 有=have | O 时间=time | X 吗=QUESTION ？
    story.7:
      say: T 下午=afternoon ， | S 邻居们=neighbor+PLURAL | V 看见=see | S2 米娅=mia 和=and 席尔瓦先生=mr-silva | V2 坐=sit | P2@destination-after-verb 在=at 摩托车=motorcycle 上=on:上 ！
      clauses: 2=O
  questions:
    - 米娅在哪里发现了照片？ | 在书里。 | 在包里。 | 在车库里。
    - 照片上的男人是谁？ | 席尔瓦先生。 | 席尔瓦先生的儿子。 | 萨拉的丈夫。

at-home:
  title: 在家里
  patterns:
    describing-things:
      name: 事物怎么样
      shape:
        - S 很 C
        - S C 吗 ？
      notes: adjective-is-verb neutral-degree-word(很)
    what-is-there:
      name: 说某处有什么
      shape:
        - P 有 O
        - P 没 有 O
      notes: existence-with(有) place-first absence-with(没有)
  sentences:
    describing-things.1:
      say: S 厨房=kitchen | C [ 很=very@neutral-degree-word(很) ] 小=small@adjective-is-verb 。
      not: 很 小 > 小 很 @word-before-word(很,小) / 在 小 / 有 小 @adjective-is-verb
      notes: no-verb-be
    describing-things.2:
      say: S 水=water | C [ 很=very@neutral-degree-word(很) ] 凉=cold:凉@adjective-is-verb 。
      not: 水 很 凉 > 水 凉 很 / 很 水 凉 @word-before-word(很,凉) / 水 有 凉 @adjective-is-verb
      notes: no-verb-be
    describing-things.3:
      say: S 您=you:您+POLITE>your [ 的=POSSESSIVE ] 房子=house | C [ 真=really:真 ] 漂亮=beautiful@adjective-is-verb ！
      notes: no-verb-be
    describing-things.4:
      say: S 毛巾=towel | C 干净=clean@adjective-is-verb | X 吗=QUESTION ？
      not: 干净 吗 > 干净 是 / 在 干净 吗 @adjective-is-verb / 吗 干净 @question-particle-last(吗)
      notes: no-verb-be
    describing-things.5:
      say: S 我=i | C 非常=very:非常 累=tired@adjective-is-verb 。
      not: 非常 累 > 累 非常 @word-before-word(非常,累) / 在 非常 累 / 非常 有 累 @adjective-is-verb
      notes: no-verb-be
    what-is-there.1:
      say: P 花园=garden [ 里=in:里 ] | V 有=exist@existence-with(有) | O@existing-thing-after-verb [ 一{yì}=one ] 棵=CLASSIFIER 树=tree 。
      also: 花园里有树
      not: 花园 里 有 > 里 花园 有 @word-after-noun(里) / 有 花园 里 @place-first / 花园 有 里 @position-noun(里)
    what-is-there.2:
      say: P 架子=shelf 上=on:上 | V 有=exist@existence-with(有) | O@existing-thing-after-verb 杯子=cup 。
      not: 架子 上 有 杯子 > 杯子 有 架子 上 / 有 杯子 架子 上 @place-first / 上 架子 有 杯子 @word-after-noun(上)
    what-is-there.3:
      say: P 浴室=bathroom [ 里=in:里 ] | V 有=exist@existence-with(有) | O@existing-thing-after-verb 淋浴=shower | X 吗=QUESTION ？
    what-is-there.4:
      say: P 冰箱=fridge [ 里=in:里 ] | V 没=not:没>none@absence-with(没有) [ 有=exist ] | O 牛奶=milk 。
      not: 没 有 > 不 有 / 不 @absence-with(没有) / 有 没 @negation-before-verb
    what-is-there.5:
      say: P 我=i>my [ 的=POSSESSIVE ] 房间=room [ 里=in:里 ] | V 有=exist@existence-with(有) | O@existing-thing-after-verb [ 一{yì}=one 只{zhī}=CLASSIFIER ] 老鼠=mouse ！
      also: 我的房间里有只老鼠
    story.1:
      say: S 米娅=mia 的=POSSESSIVE 公寓=apartment | C 很=very 不错=nice ， | L2 但是=but | V2 没=not:没 有=exist | O2 椅子=chair 。
      clauses: 2=main
    story.2:
      say: S 今天=today | V 是=be | C 她=she>her 的=POSSESSIVE 生日=birthday ， | S2 她=she | M2 一个人=alone:一个人 | V2 在=be:在 家=home 。
      clauses: 2=main
    story.3:
      say: T 晚上=evening ， | S 她=she | V 听见=hear | O 一{yí}=one 阵=CLASSIFIER 响声=noise 。
    story.4:
      say: P 门=door 外=outside-of>at | V 有=exist | O@existing-thing-after-verb 人=person>people ！
    story.5:
      say: S 他们=they | V 是=be | C 她=she>her 的=POSSESSIVE 邻居=neighbor 。
    story.6:
      say: S 汤姆=tom | V 带来=bring 了=PERFECTIVE | O 蛋糕=cake ， | S2 每个人=everyone:每个人 | V2 都=all:都 带来=bring 了=PERFECTIVE | O2 一把=one+CLASSIFIER 椅子=chair 。
      clauses: 2=main
    story.7:
      say: T 现在=now | P 公寓=apartment 里=in:里 | V 坐满=sit+full 了=PERFECTIVE 人=person ， | S2 米娅=mia | C2 很=very 高兴=happy 。
      clauses: 2=main
  questions:
    - 门外的人是谁？ | 米娅的邻居。 | 米娅的父母。 | 米娅的哥哥。
    - 每个人都带来了什么？ | 一把椅子。 | 一个杯子。 | 一本书。

food:
  title: 饮食
  patterns:
    liking-things:
      name: 说自己喜欢什么
      shape:
        - S 喜欢 O
        - S 不 喜欢 O
      notes: like-with(喜欢) negation-with(不)
    wanting-and-ordering:
      name: 想要与点餐
      shape:
        - S 要 O
        - S 想 要 O
      notes: want-with(要) request-with(想)
      forms:
        - 要 → 不要
        - 想要 → 不想要
  sentences:
    liking-things.1:
      say: S 我=i | V 喜欢=like@like-with(喜欢) | O 巧克力=chocolate 。
      also: O S V
      not: 我 喜欢 巧克力 > 巧克力 喜欢 我 @like-with(喜欢) / 喜欢 我 巧克力 @subject-before-verb / 我 喜欢 对 巧克力 @verb-takes-direct-object(喜欢)
    liking-things.2:
      say: S [ 你=you ] | V 喜欢=like@like-with(喜欢) | O 奶酪=cheese | X 吗=QUESTION ？
      also: O S V X
    liking-things.3:
      say: S 我=i>my 女儿=daughter | V 不=not 喜欢=like@like-with(喜欢) | O [ 吃=eat ] 蔬菜=vegetable 。
      also: 蔬菜我女儿不喜欢吃
      not: 不 喜欢 吃 > 喜欢 吃 不 @negation-before-verb / 没 喜欢 吃 / 别 喜欢 吃 @negation-with(不)
    liking-things.4:
      say: S 我们=we | V 喜欢=like@like-with(喜欢) | O 这=this [ 家=CLASSIFIER@classifier-for-noun(家,餐厅) ] 餐厅=restaurant 。
      also: O S V
    liking-things.5:
      say: S 孩子们=child+PLURAL | V [ 很=very ] 喜欢=like>love@like-with(喜欢) | O 冰淇淋=ice-cream 。
      also: O S V
      not: 很 喜欢 冰淇淋 > 喜欢 冰淇淋 很 / 喜欢 很 冰淇淋 / 很 冰淇淋 喜欢 @word-before-word(很,喜欢)
    wanting-and-ordering.1:
      say: S 我=i | V 要=want:要@want-with(要) | O [ 一{yí}=one 个=CLASSIFIER ] 三明治=sandwich 。
      also: 我要个三明治
      not: 要 一 个 三明治 > 一 个 三明治 要 / 一 个 要 三明治 @object-after-verb / 要 个 一{yì} 三明治 @word-before-word(一,个)
    wanting-and-ordering.2:
      say: S [ 您=you:您+POLITE ] | V 要=want:要@want-with(要) | O 糖=sugar | X 吗=QUESTION ？
      also: O S V X
    wanting-and-ordering.3:
      say: S 她=she | V 不{bú}=not 要=want:要@want-with(要) | O 米饭=rice 。
      also: O S V
      not: 不{bú} 要 米饭 > 没 米饭 要 @negation-with(不) / 要 不{bù} 米饭 / 不{bù} 米饭 要 @negation-before-verb
    wanting-and-ordering.4:
      say: S 我=i | V [ 想=want:想@request-with(想) ] 要=want:要 | O [ 一{yí}=one 份=CLASSIFIER@classifier-for-noun(份,沙拉) ] 沙拉=salad ， | X@courtesy-last [ 谢谢=thank-you>please ] 。
      also:
        - 我想要份沙拉，谢谢
        - X ， S V O
      not: 想 要 一 份 > 要 想 一 份 @word-before-word(想,要) / 想 一 份 要 @object-after-verb / 想 要 一{yì} 张 @classifier-for-noun(份,沙拉)
    wanting-and-ordering.5:
      say: S 我们=we | V [ 想=want:想@request-with(想) ] 要=want:要 | O 果汁=juice ， | X@courtesy-last [ 谢谢=thank-you>please ] 。
      also: X ， S V O
    story.1:
      say: S 萨拉=sara | C 饿=hungry 了=CHANGE_OF_STATE ， | V2 想=want:想 喝=drink | O2 汤=soup 。
      clauses: 2=main
    story.2:
      say: S 奥马尔=omar | V 做饭=cook ， | L2 但是=but | S2 他=he>his 做=make 的=RELATIVE 汤=soup | C2 非常=very:非常 咸=salty 。
      clauses: 2=main
    story.3:
      say: S 你=you | V 喜欢=like | O 我=i>my 做=make 的=RELATIVE 汤=soup | X 吗=QUESTION ？
    story.4:
      say: S 我=i | V 喜欢=like | O 这=this 个=CLASSIFIER 碗=bowl 。
    story.5:
      say: S 奥马尔=omar | V 尝了尝=taste-verb+PERFECTIVE@doubling | O 汤=soup ， | L2 然后=then>and | R2 给=to:给 餐厅=restaurant | V2 打电话=call 。
      clauses: 2=main
    story.6:
      say: S 我们=we | V 想=want:想 要=want:要 | O 一{yí}=one 个=CLASSIFIER 比萨=pizza ， | X@courtesy-last 谢谢=thank-you>please 。
    story.7:
      say: S 服务员=waiter | T 已经=already | V 知道=know | O 他们=they>their 的=POSSESSIVE 地址=address | X 了=CHANGE_OF_STATE 。
  questions:
    - 萨拉喜欢什么？ | 碗。 | 汤。 | 面包。
    - 奥马尔点了什么？ | 比萨。 | 沙拉。 | 米饭。

shopping:
  title: 购物
  patterns:
    what-kind:
      name: 说明什么样的
      shape: S V … 的 O
      notes: adjective-before-noun modifier-linker(的)
      forms:
        - 新 → 新鞋
        - 白色 → 白色的衬衫
    counting-and-amounts:
      name: 计数与数量
      shape:
        - S V 三 个 O
        - S V 很多 O
      notes: classifier-needed(个) word-for-this-sense(两,二)
      forms:
        - 鸡蛋 → 六个鸡蛋
        - 水 → 两瓶水
        - 衬衫 → 一件衬衫
  sentences:
    what-kind.1:
      say: S 我=i | V 想要=want | O [ 一{yí}=one 件=CLASSIFIER ] 白色=white@adjective-before-noun [ 的=ATTRIBUTIVE@modifier-linker(的) ] 衬衫=shirt 。
      also: 我想要件白色的衬衫
      not: 白色 的 衬衫 > 衬衫 白色 / 的 衬衫 白色 @adjective-before-noun / 的 白色 衬衫 @modifier-linker(的)
    what-kind.2:
      say: S 妮娜=nina | V 需要=need | O [ 一{yì}=one 双=CLASSIFIER@classifier-for-noun(双,鞋) ] 新=new@adjective-before-noun 鞋=shoe 。
      also: 妮娜需要双新鞋
      not: 一 双 新 鞋 > 一 双 鞋 新 @adjective-before-noun / 新 一 双 鞋 / 一 新 双 鞋 @word-before-word(双,新)
    what-kind.3:
      say: S [ 您=you:您+POLITE ] | V 有=have | O 大=big@adjective-before-noun 盒子=box | X 吗=QUESTION ？
      also: O S V X
    what-kind.4:
      say: S 她=she | V 喜欢=like | O [ 那=that 条=CLASSIFIER ] 红色=red@adjective-before-noun [ 的=ATTRIBUTIVE@modifier-linker(的) ] 连衣裙=dress 。
      also:
        - 她喜欢红色的那条连衣裙
        - O S V
        - 她喜欢那红色的连衣裙
      not: 红色 的 连衣裙 > 连衣裙 红色 / 的 连衣裙 红色 @adjective-before-noun / 的 红色 连衣裙 @modifier-linker(的)
    what-kind.5:
      say: S 这=this>that | V 是=be | C [ 个=CLASSIFIER ] 好=good@adjective-before-noun 价钱=price:价钱 。
      also: 这个价钱好
    counting-and-amounts.1:
      say: S 汤姆=tom | V 买=buy | O 三=three 个=CLASSIFIER@classifier-needed(个) 西红柿=tomato 。
      not: 三 个 > 三 @classifier-needed(个) / 个 三 @word-before-word(三,个) / 三 张 @classifier-for-noun(个,西红柿)
    counting-and-amounts.2:
      say: S 我们=we | V 需要=need | O 六=six 个=CLASSIFIER@classifier-needed(个) 鸡蛋=egg 。
      not: 个 鸡蛋 > 鸡蛋 @classifier-needed(个) / 鸡蛋 个 @word-before-noun(个) / 个 鸡蛋们 @word-not-needed(们)
    counting-and-amounts.3:
      say: S 我=i | V 想要=want | O 两=two@word-for-this-sense(两,二) 瓶=bottle:瓶 水=water 。
      not: 两 瓶 > 二 瓶 @word-for-this-sense(两,二) / 两 个 瓶 @word-not-needed(个) / 瓶 两 @word-before-word(两,瓶)
    counting-and-amounts.4:
      say: P 这=this [ 条=CLASSIFIER ] 街=street [ 上=on:上 ] | V 有=exist | O@existing-thing-after-verb 很多=many@word-before-noun(很多) 商店=store 。
      also: 这条街上商店很多
    counting-and-amounts.5:
      say: S 我=i | V 有=have | O 一点=a-little@word-before-noun(一点) 钱=money 。
    story.1:
      say: S 利奥=leo | V 想要=want | O 一{yí}=one 件=CLASSIFIER 新=new 大衣=coat 。
    story.2:
      say: S 他=he 和=and 米娅=mia | V 在=be:在 | P 一{yì}=one 家=CLASSIFIER 很=very 贵=expensive 的=ATTRIBUTIVE 商店=store 里=in:里 。
    story.3:
      say: S 利奥=leo | V 试穿=try-on 了=PERFECTIVE | O 五=five 件=CLASSIFIER 黑色=black 大衣=coat 和=and 四=four 件=CLASSIFIER 蓝色=blue 大衣=coat 。
    story.4:
      say: A@topic-first 这些=this+PLURAL 大衣=coat | S 他=he | V 都=all:都 不=not 喜欢=like 。
    story.5:
      say: T 后来=then:后来 ， | S 他=he | P 在=at 椅子=chair 上=on:上 | V 看见=see | O 一{yí}=one 件=CLASSIFIER 棕色=brown 大衣=coat 。
    story.6:
      say: S 我=i | V 要=want:要 | O 这=this 件=CLASSIFIER 漂亮=beautiful 的=ATTRIBUTIVE 大衣=coat ！
    story.7:
      say: X 利奥=leo ， | S 那=that | V 是=be | C 你=you>your 的=POSSESSIVE 旧=old:旧 大衣=coat 。
  questions:
    - 利奥试穿了几件黑色大衣？ | 五件。 | 四件。 | 两件。
    - 利奥喜欢哪件大衣？ | 他的旧大衣。 | 一件蓝色大衣。 | 米娅的大衣。

getting-to-know-you:
  title: 互相认识
  patterns:
    asking-what-who:
      name: 问什么和谁
      shape:
        - S V 什么 ？
        - S 是 谁 ？
        - 谁 V O ？
      notes: question-word-in-place word-not-needed(吗)
    asking-where-when:
      name: 问地点和时间
      shape:
        - S 在 哪里 ？
        - S 什么时候 V ？
      notes: question-word-in-place time-before-verb
  sentences:
    asking-what-who.1:
      say: S 你=you | V 学=study:学 | O 什么=what@question-word-in-place ？
      not: 你 学 什么 > 什么 你 学 / 你 什么 学 / 什么 学 你 @question-word-in-place
    asking-what-who.2:
      say: S 您=you:您+POLITE>your | V 叫=call-name:叫>be | O 什么=what@question-word-in-place [ 名字=name ] ？
      also: 您名字叫什么
      not: 您 叫 什么 名字 > 什么 名字 您 叫 / 什么 您 叫 名字 @question-word-in-place / 您 叫 名字 什么 @word-before-noun(什么)
    asking-what-who.3:
      say: S 那=that 位=CLASSIFIER 高个子=tall:高个子 女士=woman:女士 | V 是=be | C 谁=who@question-word-in-place ？
      also:
        - C V S
        - 高个子那位女士是谁
    asking-what-who.4:
      say: S 这=this [ 个=CLASSIFIER ] 词=word | V 是=be | C 什么=what@question-word-in-place 意思=meaning:意思>mean ？
      also:
        - 这个词意思是什么
        - 这个词什么意思
    asking-what-who.5:
      say: S 谁=who@question-word-in-place | V 有=have | O 问题=question ？
      not: 谁 有 问题 > 有 谁 问题 / 问题 有 谁 @question-word-in-place / 谁 问题 有 @object-after-verb
    asking-where-when.1:
      say: S 你=you | V 住=live | P 在=at 哪里=where@question-word-in-place ？
      also:
        - S P V
        - 你住哪里
      not: 你 住 在 哪里 > 哪里 你 住 在 / 哪里 住 你 @question-word-in-place / 你 住 哪里 在 @word-before-word(在,哪里)
    asking-where-when.2:
      say: S 聚会=party | T 什么时候=when@question-word-in-place | V 开始=start ？
      also:
        - T S V
        - T V S
    asking-where-when.3:
      say: S 洗手间=restroom | V 在=be:在 | P 哪里=where@question-word-in-place ？
      not: 洗手间 在 哪里 > 哪里 在 洗手间 / 哪里 洗手间 在 / 洗手间 哪里 在 @question-word-in-place
    asking-where-when.4:
      say: S 图书馆=library | T 什么时候=when@question-word-in-place | V 关门=close:关门 ？
      also: T S V
      not: 图书馆 什么时候 关门 > 图书馆 关门 什么时候 @time-before-verb / 什么时候 关门 图书馆 @subject-before-verb / 图书馆 什么时候 关门 吗 @word-not-needed(吗)
    asking-where-when.5:
      say: S 我们=we>our [ 的=POSSESSIVE ] 客人=guest | V 在=be:在 | P 哪里=where@question-word-in-place ？
    story.1:
      say: S 利奥=leo | P 在=at 火车=train 上=on:上 | M 跟=with 一{yí}=one 位=CLASSIFIER 女士=woman:女士 | V 聊天=talk:聊天 。
    story.2:
      say: S 您=you:您+POLITE | P 在=at 哪里=where | V 工作=work ？
    story.3:
      say: S 我=i | P 在=at 老=old 桥=bridge 附近=near 的=ATTRIBUTIVE 办公室=office | V 工作=work 。
    story.4:
      say: S 我=i>my 妹妹=younger-sister | X 也=also | P 在=at 那里=there | V 工作=work ， | S2 她=she>her 的=POSSESSIVE 老板=boss | C2 非常=very:非常 严格=strict ！
      clauses: 2=main
    story.5:
      say: S 您=you:您+POLITE>your 妹妹=younger-sister | V 叫=call-name:叫>be | O 什么=what 名字=name ？
    story.6:
      say: S 她=she>her | V 叫=call-name:叫>be | C 米娅=mia 。
    story.7:
      say: S 我=i | V 就=EMPHASIS 是=be | C 她=she>her 那=that 个=CLASSIFIER 非常=very:非常 严格=strict 的=ATTRIBUTIVE 老板=boss 。
  questions:
    - 办公室在哪里？ | 在桥附近。 | 在图书馆附近。 | 在酒店附近。
    - 火车上的女士是谁？ | 米娅的老板。 | 米娅的医生。 | 米娅的邻居。

in-town:
  title: 在城里
  patterns:
    going-and-coming:
      name: 去某地和从某地来
      shape:
        - S 去 P
        - S 从+P 来
      notes: place-after-verb source-marker(从) coverb-before-verb(从)
    giving-instructions:
      name: 发出指令
      shape:
        - 请 V O
        - 别 V O
      notes: request-with(请) negative-command-with(别)
  sentences:
    going-and-coming.1:
      say: S 汤姆=tom | V 去=go@verb-takes-direct-object(去) | P 市场=market 。
      not: 去 市场 > 市场 去 @place-after-verb / 去 在 市场 / 去 给 市场 @verb-takes-direct-object(去)
    going-and-coming.2:
      say: S 这=this [ 趟=CLASSIFIER ] 火车=train | P 从=from@source-marker(从) 巴黎=paris | V 来=come 。
      not: 从 巴黎 来 > 来 从 巴黎 / 从 来 巴黎 @coverb-before-verb(从) / 巴黎 从 来 @word-before-noun(从)
    going-and-coming.3:
      say: S 这=this [ 辆=CLASSIFIER ] 公交车=bus | V 去=go@verb-takes-direct-object(去) | P 机场=airport | X 吗=QUESTION ？
    going-and-coming.4:
      say: S 我们=we | T 星期六=saturday | V 去=go@verb-takes-direct-object(去) | P 海滩=beach 。
      also: T S V P
      not: 星期六 去 海滩 > 去 海滩 星期六 / 去 星期六 海滩 @time-before-verb / 星期六 海滩 去 @place-after-verb
    going-and-coming.5:
      say: S 我=i | P 从=from@source-marker(从) 车站=station | V 走=walk:走 | Pb@destination-after-verb 到=to@destination-marker(到) 办公室=office 。
      also: P ， S V Pb
      not: 从 车站 走 > 走 从 车站 / 从 走 车站 @coverb-before-verb(从) / 车站 从 走 @word-before-noun(从)
    giving-instructions.1:
      say: X 请=please@request-with(请) | V 开=open:开+IMPERATIVE [ 一下=SOFTENER ] | O 门=door 。
      not: 请 开 一下 门 > 开 一下 门 请 @courtesy-before-verb / 请 一下 开 门 @word-before-word(开,一下) / 请 门 一下 开 @object-after-verb
    giving-instructions.2:
      say: P [ 在=at@coverb-before-verb(在) ] 路口=corner:路口 | Pb [ 往=toward:往@coverb-before-verb(往) ] 右=right-direction | V@verb-last 转=turn+IMPERATIVE 。
    giving-instructions.3:
      say: V 看=look+IMPERATIVE [ 一下=SOFTENER@request-with(一下) ] | O 地图=map 。
    giving-instructions.4:
      say: V 别=not:别+IMPERATIVE@negative-command-with(别) 忘=forget 了=PERFECTIVE | O [ 你=you>your 的=POSSESSIVE ] 票=ticket ！
      also:
        - O V
        - 你别忘了票
        - 票你别忘了
      not: 别 忘 > 不{bú} 忘 / 没 忘 @negative-command-with(别) / 忘 别 @negation-before-verb
    giving-instructions.5:
      say: X 请=please@request-with(请) | P 在=at 这里=here | V@verb-last 等=wait+IMPERATIVE [ 一下=SOFTENER ] 。
      also: 请等在这里
      not: 请 在 这里 等 一下 > 在 这里 等 一下 请 @courtesy-before-verb / 请 等 一下 在 这里 @coverb-before-verb(在) / 请 在 这里 一下 等 @word-before-word(等,一下)
    story.1:
      say: S 米娅=mia | M 带着=take-somewhere+DURATIVE>with 汤姆=tom 的=POSSESSIVE 狗=dog | V 去=go | P 公园=park 。
    story.2:
      say: S 她=she | V 忘=forget 了=PERFECTIVE | O 回=return:回 家=home 的=ATTRIBUTIVE 路=way-route ， | L2 就=then:就>and | R2 给=to:给 汤姆=tom | V2 打电话=call 。
      clauses: 2=main
    story.3:
      say: V 别=not:别+IMPERATIVE 担心=worry ， | V2 跟着=follow | O2 狗=dog | V2b 走=walk:走>follow 。
      clauses: 2=main
    story.4:
      say: S 狗=dog | P 从=from 公园=park | V 跑=run | Pb@destination-after-verb 到=to 市场=market 。
    story.5:
      say: S 狗=dog | V 坐=sit | P@destination-after-verb 在=at 那里=there ， | V2 看=look 着=DURATIVE | O2 一{yì}=one 根=CLASSIFIER 大=big 骨头=bone 。
      clauses: 2=main
    story.6:
      say: S 米娅=mia | V 等=wait 了=PERFECTIVE | T 十=ten 分钟=minute ， | L2 然后=then | V2 买=buy 了=PERFECTIVE | O2 那=that 根=CLASSIFIER 骨头=bone 。
      clauses: 2=main
    story.7:
      say: T 现在=now | S 狗=dog | V 想起=remember:想起 | O 回=return:回 家=home 的=ATTRIBUTIVE 路=way-route | X 了=CHANGE_OF_STATE ！
  questions:
    - 狗跑到了哪里？ | 市场。 | 车站。 | 海滩。
    - 米娅买了什么？ | 一根骨头。 | 一张地图。 | 一张票。

free-time:
  title: 休闲时光
  patterns:
    being-able:
      name: 说自己会做什么
      shape:
        - S 会 V O
        - S 能 V O
      notes: skill-or-possibility(会,能) helper-before-verb
      forms:
        - 会 → 不会
        - 能 → 不能
    how-often:
      name: 说明频率
      shape:
        - S 经常 V O
        - S 每天 都 V
        - S 每周 V 一次 O
      notes: frequency-before-verb duration-after-verb
  sentences:
    being-able.1:
      say: S 我=i | V 会=can:会@skill-or-possibility(会,能) 游泳=swim 。
      not: 我 会 游泳 > 会 我 游泳 @subject-before-verb / 我 知道 游泳 / 我 认识 游泳 @ability-with(会)
    being-able.2:
      say: S 奥马尔=omar | V 会=can:会@ability-with(会) 弹=play-music:弹 | O 吉他=guitar 。
      also:
        - O S V
        - 奥马尔会吉他
      not: 会 弹 吉他 > 弹 吉他 会 @helper-before-verb / 会 吉他 弹 @object-after-verb / 认识 弹 吉他 @ability-with(会)
    being-able.3:
      say: S [ 你=you ] | V 会=can:会@ability-with(会) 跳舞=dance | X 吗=QUESTION ？
    being-able.4:
      say: S 我=i>my 爸爸=father | V 不{bú}=not 会=can:会@ability-with(会) 唱歌=sing 。
      not: 不{bú} 会 唱歌 > 没 会 唱歌 @negation-with(不) / 不{bú} 唱歌 会 @helper-before-verb / 唱歌 会 不{bù} @word-before-word(不,会)
    being-able.5:
      say: S 我们=we | T 明天=tomorrow | V 能=can@skill-or-possibility(会,能) 来=come 。
      also:
        - T S V
        - 我们能明天来
    how-often.1:
      say: S 利奥=leo | T 经常=often@frequency-before-verb | V 旅行=travel 。
      not: 经常 旅行 > 旅行 经常 @frequency-before-verb / 很多 旅行 @word-for-this-sense(经常,很多) / 经常 个 旅行 @word-not-needed(个)
    how-often.2:
      say: S 我=i | T 每=every 天=day | V [ 都=all:都@fixed-pair(每,都) ] 看书=read:看书 。
      also: T S V
      not: 每 天 都 看书 > 都 看书 每 天 / 看书 每 天 @time-before-verb / 天 每 都 看书 @word-before-noun(每)
    how-often.3:
      say: S 我们=we | T 有时候=sometimes@frequency-before-verb | V 看=watch | O 老=old 电影=movie 。
      also: T S V O
      not: 有时候 看 老 电影 > 看 有时候 老 电影 / 看 老 电影 有时候 @frequency-before-verb / 有时候 看 电影 老 @adjective-before-noun
    how-often.4:
      say: S 她=she | T 总是=always@frequency-before-verb | P 在=at 车=car 里=in:里 | V 听=listen | O 音乐=music 。
      also: (S P) T V O
    how-often.5:
      say: S 她们=they:她们+FEMININE | T 每=every 周=week:周 | V 打=play:打 | Tb 一次=once@duration-after-verb | O 网球=tennis 。
      also: (S T) V (Tb O)
    story.1:
      say: S 妮娜=nina | T 经常=often | V 去=go | P 河=river 边=side ， | L2 但是=but | S2 她=she | V2 不{bú}=not 会=can:会 游泳=swim 。
      clauses: 2=main
    story.2:
      say: S 席尔瓦先生=mr-silva | T 每=every 天=day 早上=morning 都=all:都 | P 在=at 那里=there | V 游泳=swim 。
    story.3:
      say: S 您=you:您+POLITE | V 能=can 教=teach | O 我=i | X 吗=QUESTION ？
    story.4:
      say: X 可以=fine-acceptable>yes ， | L 不过=but:不过 | S 我=i | Xb 也=also | V 需要=need | O 帮助=help-noun ： | S2 我=i | V2 不{bú}=not 会=can:会 发=send:发 | O2 照片=photo 。
      clauses: 2=main
    story.5:
      say: S 他们=they | T 每=every 个=CLASSIFIER 星期六=saturday 都=all:都 | M 一起=together | V 练习=practice-verb 。
    story.6:
      say: T 现在=now | S 妮娜=nina | V 会=can:会 游泳=swim | X 了=CHANGE_OF_STATE@new-situation(了) 。
    story.7:
      say: S 席尔瓦先生=mr-silva 呢=TOPIC ， | T 每=every 天=day | V 都=all:都 发=send:发 | O 二十=twenty 张=CLASSIFIER 他=he>his 家=home 猫=cat 的=POSSESSIVE 照片=photo ！
  questions:
    - 妮娜和席尔瓦先生多久一起练习一次？ | 每个星期六。 | 每天早上。 | 每个星期天。
    - 席尔瓦先生的照片拍的是什么？ | 他的猫。 | 他的花园。 | 那条河。
