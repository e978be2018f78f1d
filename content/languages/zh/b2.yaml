imagining:
  title: 想象
  patterns:
    unreal-condition:
      name: 设想另一种情况
      shape: 要是 S V ， S 就 会 V
      notes: unreal-condition-with(要是) unreal-result-with(会) time-from-context
    making-wishes:
      name: 表达愿望
      shape:
        - S 真 希望 S 能 V
        - 要是 S V 就 好 了
      notes: wish-with(希望) fixed-pair(要是,就好了)
  sentences:
    unreal-condition.1:
      say: L2 要是=if:要是@unreal-condition-with(要是) | S2 [ 我=i ] | V2 有=have | O2 更多=more:更多 时间=time ， | S 我=i | L [ 就=then:就 ] | V 会=CONDITIONAL 再=again:再>other 学=learn | O 一门=one+CLASSIFIER 语言=language 。
      also:
        - S2 L2 V2 O2 ， S L V O
        - 要是我有更多时间，就会再学一门语言
        - 我要是有更多时间，就会再学一门语言
        - 要是我有更多时间，我就再学一门语言
        - 要是我时间更多，我就会再学一门语言
      not: 我 就 会 > 就 我 会 @linker-after-subject / 我 会 就 @word-before-word(就,会) / 所以 我 会 @fixed-pair(要是,就)
    unreal-condition.2:
      say: L2 假如=if:假如@unreal-condition-with(假如) | S2 你=you | V2 是=be | C2 百万富翁=millionaire ， | S [ 你=you ] | V 会=CONDITIONAL@unreal-result-with(会) 做=do | O 什么=what ？
      also:
        - S2 L2 V2 C2 ， S V O
        - 假如是百万富翁，你会做什么
    unreal-condition.3:
      say: L2 要是=if:要是@unreal-condition-with(要是) | S2 [ 我们的=our ] 工资=salary | C2 高=high 一点=a-little ， | S 我们=we | L [ 就=then:就 ] | V 会=CONDITIONAL 买=buy | O [ 一套=one+CLASSIFIER ] 更=more 大=big 的=ATTRIBUTIVE 公寓=apartment 。
      also:
        - 要是我们的工资高一点，就会买一套更大的公寓
        - S2 L2 C2 ， S L V O
        - 要是我们的工资高一点，我们就买一套更大的公寓
        - 要是我们工资高一点，就会买一套更大的公寓
        - 我们要是工资高一点，就会买一套更大的公寓
        - 要是我们的工资更高，我们就会买一套大一点的公寓
      not: 我们 就 会 买 > 就 我们 会 买 @linker-after-subject / 我们 就 买 会 @helper-before-verb / 但是 我们 会 买 @fixed-pair(要是,就)
    unreal-condition.4:
      say: L2 要是=if:要是@unreal-condition-with(要是) | S2 这条=this+CLASSIFIER 隧道=tunnel [ 的=POSSESSIVE ] 照明=lighting | C2 更=more 好=good ， | S 骑车的人=cyclist | L [ 就=then:就 ] | V 会=CONDITIONAL 感到=feel | C 更=more 安全=safe 。
      also:
        - S2 L2 C2 ， S L V C
        - 这条隧道要是照明更好，骑车的人就会感到更安全
    unreal-condition.5:
      say: L2 假如=if:假如@unreal-condition-with(假如) | S2 蜜蜂=bee | V2 消失=disappear [ 了=PERFECTIVE ] ， | S 很多=many [ 种=kind:种>species ] 植物=plant | L [ 就=then:就 ] | V 无法=unable>not 生存=survive 。
      also:
        - S2 L2 V2 ， S L V
        - 假如蜜蜂消失，很多种植物就无法生存了
      not: 假如 蜜蜂 消失 了 > 蜜蜂 消失 了 假如 / 蜜蜂 消失 假如 了 @linker-first / 是否 蜜蜂 消失 了 @word-for-this-sense(假如,是否)
    making-wishes.1:
      say: S 我=i | V [ 真=really:真 ] 希望=wish@wish-with(希望) | T2 早上=morning | V2 [ 能=can ] 更=more 有=have | O2 精神=energy:精神 。
      clauses: 2=O
      also:
        - V (S T2) V2 O2
        - 我真希望早上能更精神
        - 真希望我早上能更精神
        - T2 S V V2 O2
      not: 真 希望 > 希望 真 @word-before-word(真,希望) / 真 祝 @word-for-this-sense(希望,祝) / 真 希望 了 @word-not-needed(了)
    making-wishes.2:
      say: L2 要是=if:要是@fixed-pair(要是,就好了) | S2 我的=my 室友=roommate | V2 打呼噜=snore | C2 不{bú}=not 那么=so-degree:那么 响=loudly:响 | V@verb-last 就=then:就 好=good>wish 了=CHANGE_OF_STATE 。
      also: S2 (L2 V2) C2 V
      not: 就 好 了 > 好 就 了 / 就 了 好 @fixed-expression(就好了) / 所以 好 了 @fixed-pair(要是,就好了)
    making-wishes.3:
      say: S 萨拉=sara | V 希望=wish@wish-with(希望) | S2 [ 自己=self>her ] 在=at 医院=hospital [ 的=ATTRIBUTIVE ] 工作时间=schedule:工作时间 | C2 [ 能=can ] 更=more 灵活=flexible 。
      clauses: 2=O
      also:
        - 萨拉希望医院的工作时间能更灵活
        - 萨拉希望在医院自己的工作时间能更灵活
    making-wishes.4:
      say: S 我们=we | V [ 真=really:真 ] 希望=wish@wish-with(希望) | S2 你=you | V2 能=can | M2@detail-between-verbs 跟=with 我们=we [ 一起=together ] | V2b 看=look>see | O2 这道=this+CLASSIFIER 彩虹=rainbow 。
      clauses: 2=O
      also:
        - 真希望你能跟我们一起看这道彩虹
        - 我们真希望能跟你一起看这道彩虹
      not: 希望 你 能 > 愿望 你 能 @word-for-this-sense(希望,愿望) / 希望 你 能 了 @word-not-needed(了) / 希望 能 你 @subject-before-verb
    making-wishes.5:
      say: S 您=you:您+POLITE | T 有时候=sometimes>ever | V [ 会=HABITUAL ] 希望=wish@wish-with(希望) | S2 [ 自己=self>you ] | V2 住=live | P2@destination-after-verb 在=in:在 安静=quiet 的=ATTRIBUTIVE 郊区=suburb | X 吗=QUESTION ？
      clauses: 2=O
      also:
        - T S V S2 V2 P2 X
        - 您会有时候希望自己住在安静的郊区吗
    story.1:
      say: S 汤姆=tom | C 又=both:又 累=tired 又=and:又 郁闷=gloomy ， | P2 在=at 闷热=hot:闷热 的=ATTRIBUTIVE 厨房=kitchen 里=in:里 | V2 削=peel:削 着=DURATIVE | O2 土豆=potato 。
      clauses: 2=main
    story.2:
      say: S 我=i | V 真=really:真 希望=wish | S2 自己=self>i | V2 有=have | O2 一艘=one+CLASSIFIER 游艇=yacht ， | O2b 而不是=instead-of 一家=one+CLASSIFIER 餐厅=restaurant 。
      clauses: 2=O
    story.3:
      say: L2 要是=if:要是 | V2 有=have 了=PERFECTIVE | O2 游艇=yacht ， | S 你=you | T 整天=all+day | V 会=CONDITIONAL 做=do | O 什么=what ？
    story.4:
      say: S 我=i | V 会=CONDITIONAL 驾船=sail:驾船 | P@destination-after-verb 去=go>to 一座=one+CLASSIFIER 小岛=island:小岛 ， | R2 给=for:给 村民=villager | V2 炖=stew:炖>cook | O2 鱼=fish 。
      clauses: 2=main
    story.5:
      say: X 恭喜=congratulations ， | S 你=you | T 刚刚=just | V 又=again:又>other 开=open:开 了=PERFECTIVE | O 一家=one+CLASSIFIER 餐厅=restaurant ！
  questions:
    - 汤姆一边幻想，一边在做什么？ | 削土豆。 | 洗碗。 | 烤面包。
    - 到了岛上，汤姆会做什么？ | 给别人做饭。 | 在海滩上睡觉。 | 盖房子。

regrets:
  title: 后悔
  patterns:
    unreal-past:
      name: 设想不同的过去
      shape:
        - 要是 S 当时 V ， S 就 V 了
        - 要是 S 没 V ， S 就 V 了
      notes: unreal-past-with(要是) correlative-opens-main(就) time-from-context
    past-mistakes:
      name: 本该怎么做
      shape:
        - S 本来 应该 V O
        - S 当初 不该 V O
      notes: should-have-with(本来应该) should-have-with(不该)
  sentences:
    unreal-past.1:
      say: L2 要是=if:要是@unreal-past-with(要是) | S2 我=i | T2 [ 当时=at-that-time ] | M2 早点=early+COMPARATIVE | V2 出发=leave:出发 ， | L 就=then:就 | V [ 能=can ] 赶上=catch-transport | O 火车=train | X 了=CHANGE_OF_STATE 。
      also:
        - (L2 S2 T2) M2 V2 ， L V O X
        - (L2 T2) M2 V2 ， S2 L V O X
        - 要是我当时早点出发，就赶上了火车
        - 我要是当时早点出发，就赶上了火车
      not: 就 能 赶上 > 能 就 赶上 / 能 赶上 就 @word-before-word(就,能) / 所以 能 赶上 @fixed-pair(要是,就)
    unreal-past.2:
      say: L2 要是=if:要是@unreal-past-with(要是) | S2 [ 你=you ] | T2 [ 当时=at-that-time ] | M2 按照=in-accordance-with>follow 食谱=recipe | V2 做=do>follow ， | S 薄饼=pancake | L 就=then:就 | V 不{bú}=not 会=CONDITIONAL 糊=burn-intransitive:糊 | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - (L2 S2 T2) M2 V2 ， S L V X
        - 要是你当时按照食谱做了，薄饼就不会糊
      not: 薄饼 就 不{bú} 会 > 薄饼 就 没 会 @negation-with(不) / 就 薄饼 不{bú} 会 @linker-after-subject / 所以 薄饼 不{bú} 会 @fixed-pair(要是,就)
    unreal-past.3:
      say: L2 要是=if:要是@unreal-past-with(要是) | T2 [ 当时=at-that-time ] | V2 选=choose [ 了=PERFECTIVE ] | O2 另一条=other+CLASSIFIER 路线=route ， | S 我们=we | L 就=then:就 | V 能=can | M@detail-between-verbs 早点=early+COMPARATIVE>soon | Vb 到=arrive | X [ 了=CHANGE_OF_STATE ] 。
      also:
        - (L2 S T2) V2 O2 ， L V M Vb X
        - T2 L2 V2 O2 ， S L V M Vb X
    unreal-past.4:
      say: L2 要是=if:要是@unreal-past-with(要是) | S2 直升机=helicopter | V2 没=not:没 来=come ， | S 水手们=sailor+PLURAL | L 就=then:就 | V 淹死=drown | X 了=CHANGE_OF_STATE 。
      also: S2 L2 V2 ， S L V X
      not: 没 来 > 没 来 了 @word-not-needed(了) / 来 没 @negation-before-verb / 无 来 @past-negation-with(没)
    unreal-past.5:
      say: L2 要是=if:要是@unreal-past-with(要是) | S2 雇主=employer | T2 [ 当时=at-that-time ] | V2 付=pay | R2 给=to:给 她=she | O2 更多=more:更多 钱=money ， | S 她=she | V [ 还=still ] 会=CONDITIONAL 辞职=resign | X 吗=QUESTION ？
      also:
        - (L2 S2 T2) (V2 R2) O2 ， S V X
        - (L2 S2 T2) V2 O2 R2 ， S V X
        - 要是雇主当时给她更多钱，她还会辞职吗
        - 要是当时雇主给她更多钱，她还会辞职吗
        - 要是雇主当时付她更多钱，她还会辞职吗
        - 要是她雇主当时付给她更多钱，还会辞职吗
    past-mistakes.1:
      say: S 我=i | X 本来=at-first:本来@should-have-with(本来应该) | V 应该=should | M@detail-between-verbs 更=more 仔细=carefully:仔细 [ 地=ADVERBIAL ] | Vb 读=read | O 合同=contract 。
      also:
        - X S V M Vb O
        - O S X V M Vb
      not: 本来 应该 > 本来 应该 了 @word-not-needed(了) / 本来 应该 过 @word-not-needed(过) / 本来 有 应该 @word-not-needed(有)
    past-mistakes.2:
      say: V2 服用=take-medicine | O2 这种=this+kind:种 药物=medication | L2 之前=before ， | S 您=you:您+POLITE | V 本该=should:本该@should-have-with(本该) [ 先=first-adv:先 ] | Vb 咨询=consult | O 医生=doctor 。
      also:
        - S V2 O2 L2 V Vb O
        - 您本该服用这种药物之前先咨询医生
    past-mistakes.3:
      say: S 我们=we | T [ 当初=at-that-time:当初 ] | V 不该=should+not@should-have-with(不该) | O@object-between-verbs 把=OBJECT 所有=all 积蓄=savings | Vb [ 都=all:都 ] 花=spend | P@destination-after-verb 在=at 家具=furniture 上=on:上 。
      also:
        - T S V O Vb P
        - 我们当初不该把积蓄都花在家具上
        - 当初不该把我们所有积蓄都花在家具上
        - 我们当初不该把所有积蓄都花在了家具上
      not: 不该 > 没 该 @negation-with(不) / 不该 了 @word-not-needed(了) / 不该 过 @word-not-needed(过)
    past-mistakes.4:
      say: S 厂家=manufacturer | V 本该=should:本该@should-have-with(本该) 警告=warn | O 顾客=customer | S2 电线=cable | C2 有问题=faulty:有问题 。
      clauses: 2=Ob
      also: S2 C2 ， S V O
      not: 本该 警告 > 警告 本该 @helper-before-verb / 本该 了 警告 @word-not-needed(了) / 有 本该 警告 @word-not-needed(有)
    past-mistakes.5:
      say: S 我=i | T [ 当时=at-that-time ] | X@adverb-before-verb 是不是=QUESTION@question-by-alternatives(是不是) | V 应该=should@should-have-with(当时应该) | M@detail-between-verbs 更=more 冷静=calmly [ 地=ADVERBIAL ] | Vb 回应=respond | O 她的=her 批评=criticism ？
      also:
        - (S T X) V M Vb O
        - (S T) V M Vb O ， X
    story.1:
      say: S 席尔瓦先生=mr-silva | M 长途=long:长途 旅行=trip | V 回来=return ， | V2 发现=discover>find | P3 花园=garden 里=in:里 | V3 长满=grow+full 了=PERFECTIVE | O3 杂草=weed 。
      clauses: 2=main 3=O2
    story.2:
      say: X 对不起=sorry ， | S 我=i | V 不该=should+not | O@object-between-verbs 把=OBJECT 您的=your:您的+POLITE 花园=garden | Vb 丢下不管=neglect:丢下不管 。
    story.3:
      say: T 接着=then:接着 ， | S 他们=they | P 在=at 树篱=hedge 后面=behind | V 发现=discover 了=PERFECTIVE | O 一个=one+CLASSIFIER 巨大=enormous 的=ATTRIBUTIVE 南瓜=pumpkin 。
    story.4:
      say: L2 要是=if:要是 | S2 我=i | V2 在=be:在 | P2 家=home>here ， | T 早就=long-ago | O 把=OBJECT 这棵=this+CLASSIFIER 苗=seedling:苗>plant | M 跟=with 杂草=weed 一起=together | V 拔掉=remove:拔掉 了=PERFECTIVE 。
    story.5:
      say: S 南瓜=pumpkin | V 获=win:获 了=PERFECTIVE | O 奖=prize ， | S2 奥马尔=omar | T2 如今=now:如今 | M2 自豪=proudly 地=ADVERBIAL | V2 自称=call-name+self | C2 园丁=gardener 。
      clauses: 2=main
  questions:
    - 南瓜长在哪里？ | 树篱后面。 | 大门旁边。 | 长椅下面。
    - 南瓜苗为什么活了下来？ | 奥马尔没有打理花园。 | 奥马尔每天给它浇水。 | 席尔瓦先生把它盖了起来。

getting-things-done:
  title: 把事办成
  patterns:
    having-things-done:
      name: 请人做事
      shape:
        - S 请 人 V O
        - S 找 人 把+O V
      notes: have-done-with(请人) verbs-in-time-order
    making-and-letting:
      name: 让别人做某事
      shape:
        - S 让 O V …
        - 别 让 O V …
      notes: causative-with(让) permission-with(让) object-between-verbs
  sentences:
    having-things-done.1:
      say: S 我=i | P 在=at 市场=market 附近=near [ 的=ATTRIBUTIVE ] 店里=store:店+in:里 | V [ 请人=ask-request+someone@have-done-with(请人) ] 修好=repair+RESULTATIVE 了=PERFECTIVE | O 笔记本电脑=laptop 。
      also:
        - 我请人在市场附近的店里修好了笔记本电脑
        - O S P V
        - P ， S V O
        - 我在市场附近的店里请人修好笔记本电脑了
        - 我的笔记本电脑在市场附近店里请人修好了
    having-things-done.2:
      say: S 我们=we | T 下周=next+week:周 | V [ 要=FUTURE ] 请人=ask-request+someone@have-done-with(请人) | Vb 粉刷=paint | O 厨房=kitchen [ 的=POSSESSIVE ] 天花板=ceiling 。
      also:
        - (T S V / S V T) Vb O
        - O (S T) V Vb
        - 我们要请人下周粉刷厨房的天花板
        - 我们下周要粉刷厨房的天花板
        - 下周我们要粉刷厨房的天花板
        - 下周要请人粉刷我们的厨房天花板
        - 下周要请人粉刷我们厨房的天花板
        - 我们的厨房天花板下周要请人粉刷
        - S O T V Vb
      not: 请人 粉刷 > 粉刷 请人 @verbs-in-time-order / 有 粉刷 / 问 粉刷 @have-done-with(请人)
    having-things-done.3:
      say: S [ 我=i ] | P 在=at 哪里=where | V 可以=can:可以 [ 找人=look-for+someone@have-done-with(找人) ] | O@object-between-verbs 把=OBJECT 毕业证=diploma | Vb 翻译=translate | C 成=become:成>into 英语=english ？
      also:
        - 我可以在哪里找人把毕业证翻译成英语
        - P S V O Vb C
        - 哪里可以找人把毕业证翻译成英语
        - 哪里可以找人把我毕业证翻译成英语
        - 在哪里可以找人把我毕业证翻译成英语
        - 毕业证我在哪里可以找人翻译成英语
        - 我毕业证在哪里可以找人翻译成英语
        - 我毕业证可以在哪里找人翻译成英语
    having-things-done.4:
      say: S 您=you:您+POLITE | V 应该=should | T@detail-between-verbs [ 在=at ] 冬天=winter 之前=before | Vb 请人=ask-request+someone@have-done-with(请人) 清理=clean-verb | O 烟囱=chimney 。
      also:
        - (S T) V Vb O
        - 您应该请人在冬天之前清理烟囱
      not: 请人 清理 烟囱 > 请人 烟囱 清理 @object-after-verb / 有 烟囱 清理 @have-done-with(请人) / 清理 请人 烟囱 @verbs-in-time-order
    having-things-done.5:
      say: S 诺瓦克女士=ms-novak | V 请人=ask-request+someone@have-done-with(请人) | R@detail-between-verbs 为=for 大会=conference | Vb 印=print 了=PERFECTIVE | O 新=new [ 的=ATTRIBUTIVE ] 宣传册=brochure 。
      also:
        - S R V Vb O
        - 为了大会，诺瓦克女士请人印新的宣传册
        - 诺瓦克女士请人为大会印新的宣传册
        - 诺瓦克女士为大会请人印新的宣传册
        - 诺瓦克女士请人为大会印新的宣传册了
        - 诺瓦克女士请人印了大会的新宣传册
      not: 请人 为 大会 印 了 > 请人 了 为 大会 印 @word-before-word(印,了) / 为 大会 印 了 请人 @verbs-in-time-order / 请人 印 了 为 大会 @coverb-before-verb(为)
    making-and-letting.1:
      say: S 客户=client | V 让=let+CAUSATIVE@causative-with(让) | O 我们=we | Ob@object-between-verbs 把=OBJECT 设计=design | Vb 改=change:改 了=PERFECTIVE | T 三=three 次=time-occasion 。
      also:
        - 客户让我们改了三次设计
        - 客户让我们改了设计三次
        - 设计客户让我们改了三次
        - 客户让我们对设计改了三次
        - 客户让我们把设计改三次了
      not: 让 我们 > 做 我们 @word-for-this-sense(让,做) / 让 着 我们 @word-not-needed(着) / 让 对 我们 @verb-takes-direct-object(让)
    making-and-letting.2:
      say: S [ 我的=my ] 房东=landlady:房东 | V 允许=let:允许@permission-with(允许) | O 我=i | Ob@object-between-verbs 把=OBJECT 自行车=bicycle | Vb 存放=keep-store | P@destination-after-verb 在=at 地窖=cellar [ 里=in:里 ] 。
      also:
        - 我的房东允许我在地窖里存放自行车
        - 房东允许我把我的自行车存放在地窖里
        - 房东允许我在地窖里存放我的自行车
    making-and-letting.3:
      say: S 这段=this+CLASSIFIER 旋律=melody | T 总是=always | V 让=let+CAUSATIVE@causative-with(让) | O 我=i | Vb 想起=remember:想起>think | Ob [ 我的=my ] 妻子=wife 。
      not: 让 我 想起 > 做 我 想起 @word-for-this-sense(让,做) / 让 想起 我 / 我 让 想起 @object-between-verbs
    making-and-letting.4:
      say: X [ 请=please ] | V 别=not:别+IMPERATIVE 让=let@permission-with(让) | O [ 你的=your ] 狗=dog | Vb 啃=gnaw>chew | Ob 地毯=rug 。
      not: 别 让 你的 狗 啃 > 没 让 你的 狗 啃 @negative-command-with(别) / 别 让 啃 你的 狗 / 别 你的 狗 让 啃 @object-between-verbs
    making-and-letting.5:
      say: T 昨天=yesterday | S 萨拉=sara 和=and 奥马尔=omar | V 让=let@permission-with(让) | O 女儿=daughter | Vb 装饰=decorate [ 了=PERFECTIVE ] | Ob 蛋糕=cake 。
      also:
        - S T V O Vb Ob
        - 昨天奥马尔和萨拉让女儿装饰了蛋糕
        - 奥马尔和萨拉昨天让女儿装饰了蛋糕
        - 昨天萨拉和奥马尔让女儿装饰蛋糕了
        - 萨拉和奥马尔昨天让女儿装饰蛋糕了
    story.1:
      say: M 为了=for:为了 学校=school 的=POSSESSIVE 音乐会=concert ， | S 奥马尔=omar | O 把=OBJECT 唯一=only-adj 的=ATTRIBUTIVE 西装=suit | V 送去=send:送+DIRECTIONAL | Vb@verbs-in-time-order 干洗=clean-verb:干洗 了=PERFECTIVE 。
    story.2:
      say: V2 出门=go-out>leave | L2 之前=before ， | S 他=he | V 让=let | O 女儿=daughter | Vb 坐=sit | P@destination-after-verb 在=at 自己=self>his 腿=lap:腿 上=on:上 | Vc 吃=eat | Ob 樱桃=cherry 。
    story.3:
      say: P 他的=his 外套=jacket 上=on:上 | V@verb-before-new-subject 出现=appear 了=PERFECTIVE | S@new-subject-last 一块=one+piece 红色=red 污渍=stain ， | S2 萨拉=sara | V2 让=let+CAUSATIVE | O2 他=he | V2b 站=stand 着=DURATIVE | V2c 别动=still-motionless:别动 。
      clauses: 2=main
    story.4:
      say: S 她=she | M 不慌不忙=calmly:不慌不忙 地=ADVERBIAL | P 在=at 污渍=stain 处=place:处>over | V 别上=pin-verb | O 一朵=one+CLASSIFIER 郁金香=tulip 。
    story.5:
      say: P 音乐会=concert 上=on:上>at ， | S 同事们=colleague+PLURAL | V 都=all:都 说=say | S2 他=he | T2 从来=ever:从来>never | V2 没=not:没 显得=look-seem:显得 | C2 这么=so-degree 优雅=elegant 过=EXPERIENTIAL 。
      clauses: 2=O
  questions:
    - 污渍是什么弄的？ | 樱桃。 | 西红柿汤。 | 红色颜料。
    - 萨拉是怎么解决问题的？ | 她把污渍遮住了。 | 她把外套洗了。 | 她借了一套西装。

cause-and-effect:
  title: 因果
  patterns:
    degree-and-result:
      name: 说程度及其结果
      shape:
        - S C 得 S V
        - S 太 C 了 ， 以至于 S V
      notes: degree-result-with(得) degree-result-with(以至于)
      forms:
        - 浓 → 浓得看不见
        - 累 → 累得睡着了
    growing-together:
      name: 两件事一起变化
      shape: S 越 V ， S 就 越 C
      notes: the-more-with(越,越) adverb-before-verb
  sentences:
    degree-and-result.1:
      say: S 汤=soup | C 咸=salty | L2 得{de}=LINKER>so-degree@degree-result-with(得) | S2 没人=nobody | V2 [ 能=can ] 喝得下=drink+POTENTIAL>eat 。
      also: 汤很咸，没人能喝得下
      not: 咸 得 > 咸 地 @word-for-this-sense(得,地) / 很 咸 得 @word-not-needed(很) / 得 咸 @word-before-word(咸,得)
    degree-and-result.2:
      say: S 雾=fog | C 浓=dense | L2 得{de}=LINKER>so-degree@degree-result-with(得) | S2 [ 我们=we ] | O2@object-before-verb-with(连) 连=even:连 桥=bridge | V2 都=all:都@fixed-pair(连,都) 看不见=can+not+see 。
      also:
        - S C L2 O2 S2 V2
        - 雾浓得我们看不见桥
        - 雾浓得我们都看不见桥
        - 雾浓得我们桥都看不见
        - 雾很浓，我们连桥都看不见
        - 雾很浓，我们看不见桥
      not: 浓 得 > 浓 地 @word-for-this-sense(得,地) / 很 浓 得 @word-not-needed(很) / 得 浓 @word-before-word(浓,得)
    degree-and-result.3:
      say: S 她=she | V 讲=speak:讲 得{de}=LINKER | M 那么=so-degree:那么 自信=confidently ， | L2 [ 以至于=so:以至于>that-clause@degree-result-with(以至于) ] | S2 投资人=investor | V2 相信=believe [ 了=PERFECTIVE ] | O2 每一句话=every+word:话 。
    degree-and-result.4:
      say: T 那天=that+day | S 我=i | C 累=tired>exhausting | L2 得{de}=LINKER>such@degree-result-with(得) | T2 [ 吃=eat ] 晚饭=dinner 时=when-link:时>at | V2 [ 就=already:就 ] 睡着=fall-asleep 了=PERFECTIVE 。
      also:
        - S T C L2 T2 V2
        - 那天吃晚饭时我就累得睡着了
        - 那天我吃晚饭时就累得睡着了
        - 我那天吃晚饭时就累得睡着了
        - 那天我非常累，吃晚饭时就睡着了
        - 我那天非常累，吃晚饭时就睡着了
        - T C L2 S T2 V2
        - 那天非常累，我吃晚饭时就睡着了
        - 那天非常累，吃晚饭时我就睡着了
      not: 累 得 > 非常 累 得 @word-not-needed(非常) / 得 累 @word-before-word(累,得) / 累 了 得 @word-not-needed(了)
    degree-and-result.5:
      say: S 应聘者=candidate | C 太=too>so-degree 多=many:多 [ 了=EMPHASIS ] ， | L2 [ 以至于=so:以至于>that-clause@degree-result-with(以至于) ] | S2 面试=job-interview | V2 持续=last-verb 了=PERFECTIVE | T2 [ 整整=whole:整整>all ] 一周=one+week:周 。
      also: 应聘者太多了，以至于面试整整持续了一周
    growing-together.1:
      say: S2 [ 我=i ] | V2 练=practice-verb:练 得{de}=LINKER | M2 越=more:越@the-more-with(越,越) 多=much ， | V 说=speak 得{de}=LINKER | L [ 就=then:就 ] | M 越=more:越 自信=confidently 。
      also:
        - S2 V2 M2 ， L V M
        - V2 M2 ， S2 (L V) M
        - 我越练，说得就越自信
        - 我越练，就说得越自信
      not: 越 自信 > 最 自信 @fixed-pair(越,越) / 越 很 自信 @word-not-needed(很) / 自信 越 @word-before-word(越,自信)
    growing-together.2:
      say: S2 贷款=loan | C2 越=more:越@the-more-with(越,越) 多=much>big ， | S 月供=monthly+payment | L [ 就=then:就 ] | C 越=more:越 高=high 。
      not: 贷款 越 多 > 越 贷款 多 / 贷款 多 越 @word-before-word(越,多) / 贷款 越 很 多 @word-not-needed(很)
    growing-together.3:
      say: S2 [ 您=you:您+POLITE ] | X2 越=more:越@the-more-with(越,越) | V2 揉=rub ， | S 眼睛=eye | L [ 就=then:就 ] | X 越=more:越 | V 痒=itch 。
      also: (S S2) X2 V2 L X V
    growing-together.4:
      say: S3 我们=we | V3 用=use | L3 [ 的=RELATIVE ] | S2 塑料=plastic | C2 越=more:越@the-more-with(越,越) 少=little-amount>less ， | S 对=to:对 环境=environment 的=ATTRIBUTIVE 危害=harm-verb | L [ 就=then:就 ] | C 越=more:越 小=small>less 。
      clauses: 3=in-S2
      also:
        - 我们用的塑料越少，对环境危害就越小
        - 我们越少用塑料，对环境的危害就越小
        - 用的塑料越少，我们对环境的危害就越小
    growing-together.5:
      say: S2 干旱=drought | V2 持续=last-verb [ 得{de}=LINKER ] | T2 越=more:越@the-more-with(越,越) 久=long-time ， | S 小麦=wheat | L [ 就=then:就 ] | C 越=more:越 贵=expensive 。
      also: 干旱越久，小麦就越贵
      not: 小麦 就 越 贵 > 越 贵 小麦 就 @subject-before-complement / 小麦 就 越 很 贵 @word-not-needed(很) / 小麦 就 最 贵 @fixed-pair(越,越)
    story.1:
      say: S 席尔瓦先生=mr-silva 的=POSSESSIVE 猫=cat | V 爬上=climb+DIRECTIONAL 了=PERFECTIVE | P 松树=pine-tree ， | C2 高=high-adv | L3 得{de}=LINKER>so-degree | S3 谁也=anyone+also>nobody | V3 够不着=can+not+reach 。
      clauses: 2=main 3=under-2
    story.2:
      say: S2 邻居们=neighbor+PLURAL | V2 喊=shout 得{de}=LINKER | M2 越=more:越 大声=loudly ， | S 它=it | L 就=then:就 | P 沿着=along 树枝=branch | V 爬=crawl:爬 得{de}=LINKER | M 越=more:越 远=far 。
    story.3:
      say: S 利奥=leo | V 爬上=climb+DIRECTIONAL 了=PERFECTIVE | O 树=tree ， | L2 却=but:却 | C2 吓=scared:吓 | L3 得{de}=LINKER>so-degree | V3 动弹不得=can+not+move 。
      clauses: 2=main 3=under-2
    story.4:
      say: S 猫=cat | V 打了个哈欠=yawn+PERFECTIVE ， | P2 从=from>over 他=he 身上=body:身上 | V2 跨过去=step-verb+DIRECTIONAL ， | V3 下树=descend+tree | V3b@verbs-in-time-order 吃=eat | O3 晚饭=dinner | V3c 去=go 了=PERFECTIVE 。
      clauses: 2=main 3=main
    story.5:
      say: S 席尔瓦先生=mr-silva | V 搬来=carry+DIRECTIONAL>bring | O 梯子=ladder ， | L2 还=also:还>and | V2 答应=promise | V2b 不{bú}=not 告诉=tell | R2 任何=any 记者=journalist 。
      clauses: 2=main
  questions:
    - 利奥为什么不动了？ | 他害怕了。 | 他受伤了。 | 他的大衣被挂住了。
    - 最后是谁需要梯子？ | 利奥。 | 猫。 | 邻居家的孩子。

in-what-order:
  title: 先后顺序
  patterns:
    earlier-past:
      name: 更早发生的事
      shape: S V 的时候 ， S 已经 V 了
      notes: earlier-past-with(已经) time-from-context
    time-limits:
      name: 说某事何时开始或结束
      shape:
        - S 一 V ， S 就 V
        - S V ， 直到 S V
      notes: as-soon-as-with(一) fixed-pair(一,就) until-with(直到)
  sentences:
    earlier-past.1:
      say: S2 我=i | V2 到=reach:到 | L2 的时候=when-link ， | S 大使馆=embassy | T 已经=already@earlier-past-with(已经) | V 关门=close:关门 | X 了=CHANGE_OF_STATE 。
      also:
        - S2 V2 S L2 ， T V X
        - S S2 V2 L2 T V X
        - 我到的时候，大使馆关门了
      not: 已经 关门 了 > 关门 已经 了 @frequency-before-verb / 已经 了 关门 @particle-last(了) / 有 已经 关门 了 @word-not-needed(有)
    earlier-past.2:
      say: S 米娅=mia | V 意识到=realize | S2 [ 自己=self>she ] | T2 [ 之前=earlier:之前@earlier-past-with(之前) ] | V2 误解=misunderstand 了=PERFECTIVE | O2 客户=client [ 的=POSSESSIVE ] 问题=question 。
      clauses: 2=O
      also:
        - S V T2 S2 V2 O2
        - 米娅意识到自己之前误解客户的问题了
    earlier-past.3:
      say: S2 水管工=plumber | V2 到=arrive | L2 的时候=when-link ， | S 我们=we | T 已经=already@earlier-past-with(已经) | O 把=OBJECT 漏水的地方=leak-noun+place | V 修好=fix 了=PERFECTIVE 。
      also:
        - S2 V2 L2 ， S O T V
        - 水管工到的时候，我们已经修好了漏水的地方
        - 水管工到的时候，我们已经修好漏水的地方了
        - 水管工到的时候，漏水的地方我们已经修好了
      not: 修好 了 > 了 修好 @marker-after-verb(了) / 修好 着 @past-with(了) / 有 修好 了 @word-not-needed(有)
    earlier-past.4:
      say: V2 [ 开始=start ] 学=study:学 | O2 生物学=biology | L2 之前=before ， | S 你=you | V 用=use 过=EXPERIENTIAL>ever@experience-with(过) | O 显微镜=microscope | X 吗=QUESTION ？
      also: S V2 O2 L2 V O X
      not: 用 过 > 过 用 @marker-after-verb(过) / 用 着 过 @word-not-needed(着) / 用 了 过 @word-not-needed(了)
    earlier-past.5:
      say: S 乘客们=passenger+PLURAL | C 非常=very:非常 愤怒=furious ， | L2 因为=because | S2 [ 他们的=their ] 随身物品=belongings | V2 不见=vanish 了=PERFECTIVE@past-with(了) 。
      also:
        - S L2 S2 V2 ， C
        - L2 S2 V2 ， S C
      notes: time-from-context
    time-limits.1:
      say: S2 研讨课=seminar | L2 一{yì}=as-soon-as@as-soon-as-with(一) | V2 结束=end-verb ， | S 我=i | L 就=then:就 | R 给=to:给 你=you | V 打电话=call 。
      also:
        - S2 L2 V2 ， S L V R
        - S (S2 L2-V2) L (R V)
        - L2 V2 S2 ， S L (R V)
        - 研讨课一结束，就给你打电话
        - 研讨课结束，我就给你打电话
      not: 我 就 > 就 我 @linker-after-subject / 我 才 / 所以 我 @fixed-pair(一,就)
    time-limits.2:
      say: M 轻轻=gently | V@verb-before-object 搅拌=stir+IMPERATIVE | O 混合物=mixture ， | L2 直到=until@until-with(直到) | V2 [ 变得=become:变得 ] | C2 顺滑=smooth 。
      also: M V ， L2 O V2 C2
      not: 直到 变得 顺滑 > 变得 顺滑 直到 / 变得 直到 顺滑 @linker-first / 自从 变得 顺滑 @word-for-this-sense(直到,自从)
    time-limits.3:
      say: S2 指挥=conductor | L2 一{yì}=as-soon-as@as-soon-as-with(一) | V2 出现=appear ， | S 观众=audience | L 就=then:就 | V [ 开始=begin ] | Vb 鼓掌=clap 。
      not: 指挥 一 出现 > 指挥 出现 一 @word-before-word(一,出现) / 指挥 一个 出现 / 指挥 第一 出现 @as-soon-as-with(一)
    time-limits.4:
      say: L2 [ 直到=until@fixed-pair(直到,才) ] | V2 收到=receive | O2 付款=payment ， | S 我们=we | X 才=only:才@only-after-with(才) | V 能=can 启动=start:启动 | O 项目=project 。
      also:
        - (S L2) V2 O2 X V O
        - 直到我们收到付款，项目才能启动
        - O L2 V2 O2 S X V
        - L2 V2 O2 ， O S X V
    time-limits.5:
      say: S 行人=pedestrian | M 耐心=patiently [ 地=ADVERBIAL ] | V 等=wait [ 着=DURATIVE ] ， | L2 直到=until@until-with(直到) | S2 红绿灯=traffic-light | V2 变=become:变 | C2 绿=green:绿 。
      also: 行人耐心地等着红绿灯变绿
    story.1:
      say: S 妮娜=nina | T 一直=constantly:一直 | V 在=PROGRESSIVE 写=write>work | O 论文=thesis ， | L2 直到=until | T2 黎明=dawn 时=at:时 | S2 笔记本电脑=laptop | M2 突然=suddenly | V2 坏=break-down:坏 了=CHANGE_OF_STATE 。
    story.2:
      say: S 她=she | T 从来=ever:从来>never | V 没=not:没 做=make 过=EXPERIENTIAL | O 备份=backup ， | L2 于是=so:于是 | M2 哭着=cry+DURATIVE>tear | R2 给=to:给 汤姆=tom | V2 打电话=call 。
      clauses: 2=main
    story.3:
      say: S2 他=he | L2 一{yì}=as-soon-as | V2 听到=hear:听到 | O2 消息=news ， | L 就=then:就 | R 给=to:给 她=she | V 带来=bring 了=PERFECTIVE | O 一份=one+CLASSIFIER 打印稿=print+copy 。
    story.4:
      say: S 她=she | V 忘=forget 了=PERFECTIVE | S2 自己=self>she | T2 星期天=sunday | R2 给=to:给 他=he | V2 发=send:发 过=EXPERIENTIAL | O2 一份=one+CLASSIFIER 草稿=draft 。
      clauses: 2=O
    story.5:
      say: S 我=i | O@object-before-verb 一点=a-little>nothing | V 也=also 没=not:没 看懂=understand:看懂 ， | L2 不过=but:不过 | S2 我=i | T2 一直=constantly:一直 | M2 自豪=proudly 地=ADVERBIAL | V2 拿=take>show | R2 给=to:给 每位=every+CLASSIFIER 顾客=customer | V2b 看=look>show ！
      clauses: 2=main
  questions:
    - 妮娜忘了什么？ | 汤姆那里有一份草稿。 | 自己的密码。 | 考试的日期。
    - 汤姆一直在拿论文做什么？ | 给顾客看。 | 改里面的错误。 | 在上面写食谱。

making-a-case:
  title: 摆道理
  patterns:
    adding-a-point:
      name: 更进一层
      shape:
        - S 不但 … ， 而且 …
        - S 不仅 V O ， 还 V O
      notes: not-only-with(不但,而且) not-only-with(不仅,还)
    one-or-none:
      name: 二选一，或都不选
      shape:
        - 要么 … ， 要么 …
        - S 既 没有 O ， 也 没有 O
      notes: either-or-with(要么) fixed-pair(既,也)
  sentences:
    adding-a-point.1:
      say: S 这套=this+CLASSIFIER 公寓=apartment | L [ 不但=not+only@not-only-with(不但,而且) ] | C 温馨=cozy ， | L2 而且=and:而且>but+also | C2 实惠=affordable 。
      clauses: 2=main
      also: S L C2 ， L2 C
      not: 而且 > 但是 / 和 / 所以 @fixed-pair(不但,而且)
    adding-a-point.2:
      say: S 太阳能=solar+energy | L 不但=not+only@not-only-with(不但,而且) | M 比=than 煤炭=coal | C [ 更=more ] 清洁=clean:清洁 ， | L2 而且=and:而且>but+also | C2 [ 更=more ] 便宜=cheap 。
      clauses: 2=main
      also:
        - S L C ， L2 M C2
        - S M L C ， L2 C2
        - S L M C2 ， L2 C
        - S M L C2 ， L2 C
    adding-a-point.3:
      say: S 您=you:您+POLITE | L 不仅=not+only@not-only-with(不仅,还) | V 发现=discover>identify 了=PERFECTIVE | O 问题=problem ， | L2 还=also:还 | V2 找到=find 了=PERFECTIVE | O2 解决办法=solution 。
      clauses: 2=main
      also: 您不仅发现了问题，还找到解决办法了
      not: 还 找到 了 > 找到 了 还 @linker-before-verb / 但是 找到 了 / 和 找到 了 @fixed-pair(不仅,还)
    adding-a-point.4:
      say: S 疫苗=vaccine | L 不仅=not+only@not-only-with(不仅,也) | V 保护=protect | O [ 我们的=our ] 孩子=child ， | L2 也=also | V2 保护=protect | O2 整个=whole 社区=community 。
      clauses: 2=main
      not: 也 保护 > 保护 也 @linker-before-verb / 也 @word-needed(保护) / 但是 保护 @fixed-pair(不仅,也)
    adding-a-point.5:
      say: S 她=she | L 不仅=not+only@not-only-with(不仅,也) | V 是=be | C 我的=my 同事=colleague ， | L2 也=also | V2 是=be | C2 我=i>my 最=most 亲密=close-adj:亲密 的=ATTRIBUTIVE 朋友=friend 。
      clauses: 2=main
    one-or-none.1:
      say: S 我们=we | V [ 可以=can:可以 ] | L@linker-before-verb 要么=either@either-or-with(要么) | Vb 推迟=postpone | O 大会=conference ， | L2 要么=or:要么 | P2 [ 在=at ] 线上=online | V2 举行=hold-event 。
      clauses: 2=main
      also:
        - S L V Vb O ， L2 P2 V2
        - S V L P2 V2 O ， L2 Vb
        - O S V L Vb ， L2 P2 V2
        - S V L Vb ， L2 P2 V2 O
        - S V L P2 V2 ， L2 Vb O
      not: 要么 在 > 还是 在 / 和 在 / 而且 在 @fixed-pair(要么,要么)
    one-or-none.2:
      say: S 我=i | L [ 既=both:既>neither@fixed-pair(既,也) ] | V 没有=not+have | O 时间=time ， | L2 也=also>nor | V2 没有=not+have | O2 精力=energy:精力 | V2b 争吵=argument-quarrel 。
      clauses: 2=main
      also:
        - S L V O2 ， L2 V2 O V2b
        - S L V O V2b ， L2 V2 O2
        - 我没有时间和精力争吵
        - 我没有精力和时间争吵
        - 我没有时间或者精力争吵
      not: 也 没有 > 和 没有 / 或者 没有 @fixed-pair(既,也) / 没有 也 @linker-before-verb
    one-or-none.3:
      say: S 您=you:您+POLITE | V 可以=can:可以 | M@detail-between-verbs 在线=online:在线 或者=or@either-or-with(或者) 当面=in-person | Vb 提交=submit | O 申请=application 。
      also:
        - 您可以当面或者在线提交申请
        - O S V M Vb
      not: 在线 或者 当面 > 在线 还是 当面 @word-for-this-sense(或者,还是) / 在线 当面 或者 / 或者 在线 当面 @either-or-with(或者)
    one-or-none.4:
      say: S 卖家=seller 和=and 厂家=manufacturer | X [ 都=both@neither-nor-with(都没有) ] | V 没有=not:没有 回应=respond>answer | O 我的=my 投诉=complaint 。
      also:
        - 厂家和卖家都没有回应我的投诉
        - O S X V
        - 我的投诉，厂家和卖家都没有回应
    one-or-none.5:
      say: L 要么=either@either-or-with(要么) | S 这个=this+CLASSIFIER 体温计=thermometer | C 有问题=faulty:有问题 ， | L2 要么=or:要么 | S2 你=you | V2 [ 在=PROGRESSIVE ] 发高烧=high+fever 。
      clauses: 2=main
      also: L2 S2 V2 ， L S C
    story.1:
      say: P 汤姆=tom 的=POSSESSIVE 新=new 甜点=dessert 里=in:里 | L 不但=not+only | V 有=exist>contain | O 桃子=peach ， | L2 还=also:还 | V2 有=exist>contain | O2 橄榄=olive 。
      clauses: 2=main
    story.2:
      say: S 米娅=mia 和=and 利奥=leo | X 都=both | V 吃不下=can+not+eat | O 第二=second 勺=spoonful 。
    story.3:
      say: X@comment-first 说实话=frankly ， | S 你=you | L 要么=either | V 改=change:改 | O 食谱=recipe ， | L2 要么=or:要么 | V2 找=look-for>find | O2 几个=a-few+CLASSIFIER 更=more 勇敢=brave 的=ATTRIBUTIVE 朋友=friend 。
      clauses: 2=main
    story.4:
      say: S 汤姆=tom | C 有点=slightly:有点 不快=offended ， | V2 加=add 了=PERFECTIVE | O2 一些=some 醋=vinegar ， | O3 把=OBJECT 甜点=dessert | M3@manner-before-verb 当作=as:当作 沙拉=salad | V3 端了上来=serve+PERFECTIVE 。
      clauses: 2=main 3=main
    story.5:
      say: S 朋友们=friend+PLURAL | V 吃=eat 得{de}=LINKER | M 一干二净=completely:一干二净>everything ， | L2 还=also:还>and | V2 夸=praise>call-name | O2 他=he | C2 是=be 天才=genius 。
      clauses: 2=main
  questions:
    - 汤姆往里面加了什么？ | 醋。 | 蜂蜜。 | 奶油。
    - 米娅和利奥觉得这道沙拉怎么样？ | 非常好吃。 | 太酸了。 | 太甜了。

adding-detail:
  title: 补充细节
  patterns:
    owner-or-place:
      name: 用所属或地点来描述
      shape:
        - S V 的 …
        - V O 的 地方
        - S V O ， 她的 … V
      notes: relative-before-noun where-clause-with(的) whose-with(的)
    extra-information:
      name: 顺带补充信息
      shape:
        - 那位 … 的 S V O
        - S 是 C ， V O
      notes: extra-information relative-before-noun no-linker-needed
  sentences:
    owner-or-place.1:
      say: S 我=i | V 有=have | O 一位=one+CLASSIFIER 同事=colleague ， | S2 [ 她的=her>whose-link@whose-with(她的) ] 女儿=daughter | V2 [ 会=can:会 ] 拉=pull>play-music | O2 大提琴=cello 。
      clauses: 2=main
      notes: no-linker-needed
    owner-or-place.2:
      say: S 这=this | V [ 就=EMPHASIS ] 是=be | S2 我们=we | M2 一起=together | V2 度过=spend-time | O2 第一个=first+CLASSIFIER 夏天=summer | L2 的=RELATIVE>where-link@where-clause-with(的) | C 小屋=cottage 。
      clauses: 2=in-C
      also: S V S2 O2 M2 V2 L2 C
      not: 的 小屋 > 哪里 小屋 @where-clause-with(的) / 小屋 @word-needed(的) / 小屋 的 @relative-before-noun
    owner-or-place.3:
      say: S2 航班=flight | V2 被=PASSIVE 取消=cancel | L2 的=RELATIVE>whose-link@whose-with(的) | S 乘客=passenger | V 将=FUTURE 获得=receive:获得 | O 赔偿=compensation 。
      clauses: 2=in-S
      also:
        - 被取消航班的乘客将获得赔偿
        - 航班取消的乘客将获得赔偿
      not: 航班 被 取消 的 乘客 > 乘客 谁的 航班 被 取消 @whose-with(的) / 的 航班 被 取消 乘客 / 乘客 的 被 取消 航班 @relative-before-noun
    owner-or-place.4:
      say: S 您=you:您+POLITE | V 知道=know | V2 [ 可以=can:可以 ] 租=rent-verb | O2 小摩托=scooter | L2 的=RELATIVE>where-link@where-clause-with(的) | O 地方=place | X 吗=QUESTION ？
      clauses: 2=in-O
      not: 可以 租 小摩托 的 地方 > 地方 的 可以 租 小摩托 / 的 地方 可以 租 小摩托 @relative-before-noun / 可以 租 小摩托 地 地方 @word-for-this-sense(的,地)
    owner-or-place.5:
      say: S 利奥=leo | V 采访=interview-verb 了=PERFECTIVE | O 一位=one+CLASSIFIER 作家=author:作家 ， | S2 [ 他的=his>whose-link@whose-with(他的) ] 第一部=first+CLASSIFIER 小说=novel | V2 成=become:成 了=PERFECTIVE | C2 畅销书=bestseller 。
      clauses: 2=main
      also: 利奥采访了一位作家，他的第一部小说成畅销书了
    extra-information.1:
      say: S 我的=my 邻居=neighbor | V 是=be@extra-information | C 退休=retired 工程师=engineer ， | S2 [ 他=he ] | V2 修好=repair+RESULTATIVE 了=PERFECTIVE | O2 我的=my 望远镜=telescope 。
      clauses: 2=main
      also:
        - S V2 O2 ， S2 V C
        - 我的邻居是退休工程师，他修好我的望远镜了
      not: 他 修好 了 > 谁 他 修好 了 / 哪个 他 修好 了 @no-linker-needed / 修好 了 他 @subject-before-verb
    extra-information.2:
      say: X@word-before-noun(那座) [ 那座=that+CLASSIFIER ] | V2 空置=empty:空置 [ 了=PERFECTIVE ] | T2 几十年=a-few+decade | L2 的=RELATIVE@extra-information | S 老=old 磨坊=mill | T 现在=now | V 是=be | C 博物馆=museum 。
      clauses: 2=in-S
      also:
        - (X V2-T2-L2) S T V C
        - T ， X V2 T2 L2 S V C
        - 那座老磨坊空置了几十年，现在是博物馆
        - 那座空置几十年的老磨坊现在是博物馆了
        - 空置几十年的那座老磨坊现在是博物馆了
        - 那座老磨坊空置几十年，现在是博物馆了
      not: 空置 了 几十年 的 老 磨坊 > 老 磨坊 的 空置 了 几十年 / 的 空置 了 几十年 老 磨坊 @relative-before-noun / 老 磨坊 哪个 空置 了 几十年 @relative-with(的)
    extra-information.3:
      say: T2 很少=seldom:很少 | V2 夸=praise | O2 人=person>anyone | L2 的=RELATIVE@extra-information | S 诺瓦克女士=ms-novak | V 称=call-name | O 我的=my 草图=sketch | C 是=be 杰作=masterpiece 。
      clauses: 2=in-S
      not: 很少 夸 人 的 诺瓦克女士 > 诺瓦克女士 谁 很少 夸 人 @relative-with(的) / 诺瓦克女士 的 很少 夸 人 @relative-before-noun / 很少 夸 人 诺瓦克女士 @word-needed(的)
    extra-information.4:
      say: S2 我=i | P2 在=in:在 印度=india | V2 买=buy | L2 的=RELATIVE@extra-information | S 这块=this+CLASSIFIER 布料=fabric | V 是=be | M@detail-between-verbs 手工=by+hand | Vb 染=dye 的=EMPHASIS 。
      clauses: 2=in-S
      also:
        - 这块我在印度买的布料是手工染的
        - 这块布料是我在印度买的，手工染的
        - 这块布料我在印度买的，是手工染的
        - 我这块在印度买的布料是手工染的
    extra-information.5:
      say: S 利奥=leo | T 经常=often | V 回=return:回 | P 开罗=cairo ， | S2 他=he | T2 曾经=once-formerly | P2 在=at 那里=there>where-link@extra-information | V2 学=study:学 过=EXPERIENTIAL | O2 新闻学=journalism 。
      clauses: 2=main
      also:
        - S T V P ， (S2 P2 T2 / T2 S2 P2) V2 O2
        - 利奥经常回开罗，他在那里学过新闻学
        - 利奥经常回开罗，他曾经在那里学新闻学
        - 利奥经常回开罗，曾经在那里学过新闻学
        - 利奥曾经在开罗学过新闻学，他经常回那里
    story.1:
      say: V2 酷爱=adore | O2 旧书=old:旧+book | L2 的=RELATIVE | S 米娅=mia ， | P 在=at 市场=market 上=on:上 的=ATTRIBUTIVE 一本=one+CLASSIFIER 旧书=old:旧+book 里=in:里 | V 发现=discover>find 了=PERFECTIVE | O 一张=one+CLASSIFIER 照片=photo 。
      clauses: 2=in-S
    story.2:
      say: P 照片=photo>it 上=on:上 ， | S 一位=one+CLASSIFIER 年轻=young 女子=woman:女子 | V 站=stand>show | Pb@destination-after-verb 在=at 席尔瓦先生=mr-silva 住=live 的=RELATIVE 那栋=that+CLASSIFIER 房子=house 的=POSSESSIVE 门廊=porch 上=on:上 。
    story.3:
      say: S 米娅=mia | O 把=OBJECT 照片=photo | V 拿=take>bring | R 给=to:给 席尔瓦先生=mr-silva ， | S2 他=he | M2 默默=silently>silence 地=ADVERBIAL | V2 凝视=gaze 着=DURATIVE | O2 它=it 。
      clauses: 2=main
    story.4:
      say: S 这=this | V 是=be | C 我=i>my 妻子=wife ， | T2 四十=forty 年=year 前=ago | S2 我=i | O2 把=OBJECT 她=she>whose-link 最喜欢=favorite 的=RELATIVE 书=book | V2 借给=lend 了=PERFECTIVE | R2 别人=someone:别人 。
      clauses: 2=main
    story.5:
      say: T 第二天=next+day 早上=morning ， | S 他=he | P 在=at 门廊=porch 上=on:上 | V 发现=discover>find 了=PERFECTIVE | O 那本=that+CLASSIFIER 书=book ， | Ob 还有=and:还有>with 米娅=mia 留=leave-behind:留 的=RELATIVE 字条=note 。
  questions:
    - 那本书当年怎么了？ | 席尔瓦先生把它借给了别人。 | 他妻子把它卖了。 | 它被小偷偷走了。
    - 第二天早上，席尔瓦先生发现了什么？ | 他妻子最喜欢的书。 | 另一张照片。 | 一封旧信。

decisions:
  title: 做决定
  patterns:
    action-left-out:
      name: 替换或跳过一个动作
      shape:
        - S 没有 V O ， 而是 V O
        - S 没 V O 就 V O
      notes: fixed-pair(没有,而是) instead-with(而不是) without-doing-with(没)
    preferring-an-action:
      name: 更愿意做哪件事
      shape:
        - S 宁可 V ， 也 不 V
        - 比起 … ， S 更喜欢 V
      notes: preference-with(宁可) fixed-pair(宁可,也不)
  sentences:
    action-left-out.1:
      say: S 我=i | V 没有=not:没有>instead-of 买=buy | O 新=new 笔记本电脑=laptop ， | L2 [ 而是=but-rather@fixed-pair(没有,而是) ] | V2 修好=repair+RESULTATIVE 了=PERFECTIVE | O2 旧的=old:旧+NOMINALIZER 。
      clauses: 2=main
      also: 我修好了旧的，没有买新笔记本电脑
      not: 而是 修好 了 > 代替 修好 了 / 或者 修好 了 @fixed-pair(没有,而是) / 修好 了 而是 @linker-between-clauses
    action-left-out.2:
      say: S 他=he | V2 没=not:没>without@without-doing-with(没) 咨询=consult | O2 律师=lawyer | L 就=then:就 | V 签=sign 了=PERFECTIVE | O 租约=lease 。
      also:
        - V2 O2 ， S L V O
        - 他没咨询律师就签租约了
        - 他签了租约，没咨询律师
      not: 没 咨询 律师 就 > 没 咨询 了 律师 就 @word-not-needed(了) / 咨询 没 律师 就 @negation-before-verb / 别 咨询 律师 就 @without-doing-with(没)
    action-left-out.3:
      say: S 我们=we | V 应该=should 合作=cooperate ， | L2 而不是=instead-of@instead-with(而不是) | M2 互相=each-other | V2 指责=blame 。
      not: 而不是 互相 指责 > 互相 指责 而不是 / 互相 而不是 指责 @linker-first / 而不是 指责 互相 @word-before-word(互相,指责)
    action-left-out.4:
      say: S [ 你=you ] | V2 不{bú}=not>without@without-doing-with(不) 看=look>read | O2 字幕=subtitle | V 能=can 看懂=understand:看懂 | O 这部=this+CLASSIFIER 电影=movie | X 吗=QUESTION ？
      also:
        - V2 O2 ， S V O X
        - O (S V2-O2) V X
        - 你能不看字幕看懂这部电影吗
    action-left-out.5:
      say: S 他们=they | V 没有=not:没有>instead-of 卖掉=sell+RESULTATIVE | O 钢琴=piano ， | L2 而是=but-rather@fixed-pair(没有,而是) | O2 把=OBJECT 它=it | V2 捐=donate | R2 给=to:给 [ 了=PERFECTIVE ] [ 一所=one+CLASSIFIER ] 学校=school 。
      clauses: 2=main
      also:
        - 他们没有把钢琴卖掉，而是捐给了一所学校
        - 他们没有卖掉钢琴，而是捐给了一所学校
        - 他们没有卖掉它，而是把钢琴捐给了一所学校
        - 他们没有卖掉钢琴，而是把它捐给一所学校了
        - 钢琴他们没有卖掉，而是捐给了一所学校
    preferring-an-action.1:
      say: S 我=i | X 宁可=prefer:宁可@preference-with(宁可) | V 走路=walk ， | L2 [ 也=also>than ] | V2 不{bú}=not [ 愿=want:愿 ] 坐=take-transport:坐 | O2 拥挤=crowded 的=ATTRIBUTIVE 公交车=bus 。
      clauses: 2=main
      not: 也 不{bú} 愿 > 比 / 也 没 愿 / 不{bù} 也 愿 @fixed-pair(宁可,也不)
    preferring-an-action.2:
      say: S 你=you | V [ 更=more ] 愿意=want:愿意>prefer | Vb 切=cut>chop | O 洋葱=onion ， | L2 还是=or:还是@word-for-this-sense(还是,或者) | V2 削=peel:削 | O2 土豆=potato ？
      clauses: 2=main
      also: S V V2 O2 ， L2 Vb O
    preferring-an-action.3:
      say: M@manner-first 比起=than:比起@preference-with(比起) 每天=every+day 通勤=commute ， | S 很多=many 员工=employee | V 更喜欢=prefer | P@detail-between-verbs 在=at 家=home | Vb 工作=work 。
      also: S M ， V P Vb
      not: 比起 每天 通勤 > 每天 通勤 比起 / 每天 比起 通勤 @word-before-word(比起,每天通勤) / 到 每天 通勤 @preference-with(比起)
    preferring-an-action.4:
      say: S 我们=we | X 宁可=prefer:宁可@preference-with(宁可) | V 亏=lose:亏 | O 钱=money ， | L2 也=also>than | V2 不=not 欺骗=deceive | O2 客户=client 。
      clauses: 2=main
      not: 也 不 > 比 / 不 也 / 和 不 @fixed-pair(宁可,也不)
    preferring-an-action.5:
      say: M@manner-first 比起=than:比起@preference-with(比起) 抱怨=complain ， | S 萨拉=sara | V 更喜欢=prefer | Vb 解决=solve | O 问题=problem 。
      also:
        - S M ， V Vb O
        - 比起抱怨问题，萨拉更喜欢解决
    story.1:
      say: S 加拿大=canada 一家=one+CLASSIFIER 知名=prestigious:知名 医院=hospital | M 高薪=well-paid | V 聘请=hire:聘请>offer | O 萨拉=sara | Vb 当=act:当>as | C 院长=director:院长 。
    story.2:
      say: S 她=she | V 没有=not:没有>instead-of 庆祝=celebrate ， | L2 而是=but-rather | M2 一言不发=without+say+word 地=ADVERBIAL | V2 打扫=sweep:打扫 | O2 露台=terrace 。
      clauses: 2=main
    story.3:
      say: X@comment-first 说实话=frankly ， | S 我=i | Xb 宁可=prefer:宁可 | R 给=for:给 病人=patient | V 看病=treat-medically:看病 ， | L2 也=also>than | V2 不{bú}=not 愿=want:愿 | T2@detail-between-verbs 整天=all+day | V2b 坐=sit 着=DURATIVE 开会=meeting:开会 。
      clauses: 2=main
    story.4:
      say: L 那=then:那 | S 咱们=we:咱们+INCLUSIVE | V 就=then:就 留=stay:留 | P@destination-after-verb 在=in:在 这个=this+CLASSIFIER 让=let+CAUSATIVE 你=you 快乐=happy:快乐 的=RELATIVE 小镇=town | X@particle-last(吧) 吧=SOFTENER@suggestion-with(吧) 。
    story.5:
      say: S 萨拉=sara | C 如释重负=relieved ， | S2 奥马尔=omar | V2 也=also 坦白=confess 说=say ， | X3@comment-first 反正=anyway | S3 他=he | T3 已经=already | O3 把=OBJECT 他们的=their 护照=passport | V3 弄丢=lose:弄丢 了=PERFECTIVE 。
      clauses: 2=main 3=O2
  questions:
    - 萨拉为什么不想要这份工作？ | 她更喜欢给病人看病。 | 工资太低。 | 加拿大太冷。
    - 奥马尔坦白了什么？ | 他把护照弄丢了。 | 他已经买好了票。 | 他害怕坐飞机。

in-a-meeting:
  title: 开会
  patterns:
    said-or-believed:
      name: 据说与据信
      shape:
        - 据说 S V O
        - 据报道 ， S V O
      notes: hearsay-with(据说) comment-first
      forms:
        - 说 → 据说
        - 报道 → 据报道
        - 估计 → 据估计
    recommending-and-insisting:
      name: 建议与坚持
      shape:
        - S 建议 O V …
        - S 要求 O V …
      notes: advice-with(建议) plain-verb-with(要求) object-between-verbs
  sentences:
    said-or-believed.1:
      say: X@comment-first 据说=say:据说+EVIDENTIAL@hearsay-with(据说) | S 新=new 主管=director | C 要求很高=very+demanding 。
      also: S X C
      not: 据说 > 被 说 / 它 被 说 @hearsay-with(据说) / 被 据说 @word-not-needed(被)
    said-or-believed.2:
      say: X@comment-first 预计=expect@hearsay-with(预计) | T 明年=next+year | S 我们的=our 利润=profit | Xb@marker-before-verb(将) [ 将=FUTURE ] | M 显著=significantly | V 增长=grow>rise 。
      also: (X T S) Xb M V
    said-or-believed.3:
      say: X@comment-first 据信=believe:据信+EVIDENTIAL@hearsay-with(据信) ， | S 火灾=fire-blaze | V 是=be | E@detail-between-verbs 由=by 电线=cable 故障=malfunction>faulty | Vb 引起=cause 的=EMPHASIS 。
      also:
        - S X V E Vb
        - X ， V E Vb S
        - 据信，火灾是电线故障引起的
        - 据信，是电线故障引起的火灾
        - 火灾据信是电线故障引起的
        - 据信，火灾由电线故障引起
        - 火灾据信由电线故障引起
        - 据信，火灾是由电线故障引起
        - 据信，火灾是由故障电线引起的
        - 据信，火灾是故障电线引起的
        - 据信，火灾由故障电线引起
        - 火灾据信是由故障电线引起的
        - 据信，火灾由电线的故障引起
        - 据信，是电线故障引起火灾
        - 据信，是故障电线引起的火灾
        - 据信，引起火灾的是电线故障
        - 据信，引起火灾的是故障电线
    said-or-believed.4:
      say: X@comment-first 据报道=report-verb:据报道+EVIDENTIAL@hearsay-with(据报道) ， | S [ 这=this ] 两家=two+CLASSIFIER 企业=corporation | V [ 正在=PROGRESSIVE ] 计划=plan-verb:计划 | O 合并=merger 。
      also: S X V O
      not: 据报道 > 据报道 了 @word-not-needed(了) / 被 据报道 @word-not-needed(被) / 它 据报道 @word-not-needed(它)
    said-or-believed.5:
      say: X@comment-first 据估计=estimate:据估计+EVIDENTIAL@hearsay-with(据估计) ， | S [ 这个=this+CLASSIFIER ] 项目=project | V [ 将=FUTURE ] 耗时=take-time | T 十年=decade 。
      also:
        - S X V T
        - 据估计，这个项目耗时是十年
      not: 据估计 > 被 据估计 @word-not-needed(被) / 它 是 据估计 / 它 据估计 @word-not-needed(它)
    recommending-and-insisting.1:
      say: S [ 我=i ] | V 建议=recommend@advice-with(建议) | O 您=you:您+POLITE | Vb 备份=backup [ 一下=SOFTENER ] | Ob 数据=data 。
      also:
        - 我建议您备份一下那数据
        - Ob S V O Vb
      not: 建议 您 备份 > 建议 那 您 备份 @no-linker-needed / 建议 您 到 备份 @word-not-needed(到) / 建议 备份 您 @object-between-verbs
    recommending-and-insisting.2:
      say: S 诺瓦克女士=ms-novak | V 坚持=insist 要求=demand@plain-verb-with(要求) | O 每位=every+CLASSIFIER 员工=employee | C [ 都=all:都 ] 守时=punctual 。
      also:
        - 诺瓦克女士要求每位员工都守时
        - 诺瓦克女士坚持每位员工都守时
    recommending-and-insisting.3:
      say: S 我=i | V 建议=suggest:建议@advice-with(建议) | O [ 我们=we ] | Ob@object-between-verbs 把=OBJECT 广告=advertising [ 活动=campaign:活动 ] | Vb 推迟=postpone | T@result-after-verb 到=until:到 春天=spring 。
      also:
        - 我建议我们推迟广告活动到春天
        - 我建议广告活动推迟到春天
        - 我建议把我们广告活动推迟到春天
      not: 推迟 到 春天 > 到 春天 推迟 了 @result-after-verb / 推迟 春天 @word-needed(到) / 推迟 了 到 春天 @word-not-needed(了)
    recommending-and-insisting.4:
      say: S 工人们=worker+PLURAL | V 要求=demand@plain-verb-with(要求) | O 公司=company | Vb 提高=raise | Ob [ 他们的=their ] 工资=wage 。
      not: 公司 提高 > 公司 提高 过 / 公司 提高 着 @plain-verb-with(要求) / 提高 公司 @object-between-verbs
    recommending-and-insisting.5:
      say: S 您=you:您+POLITE | V 建议=recommend@advice-with(建议) | O 我=i | Vb 另=other:另 找=look-for | Ob 一家=one+CLASSIFIER 供应商=supplier | X 吗=QUESTION ？
      also:
        - 您建议我找另一家供应商吗
        - 您建议我另找供应商吗
    story.1:
      say: X@comment-first 据说=say:据说+EVIDENTIAL | S 新=new 客户=client ， 那位=that+CLASSIFIER 富有=wealthy 的=ATTRIBUTIVE 银行家=banker ， | V 最=most 讨厌=hate | O 等人=wait+person 。
    story.2:
      say: S 我=i | V 要求=demand>insist | O 您=you:您+POLITE | T@detail-between-verbs 明天=tomorrow | Tb@detail-between-verbs 九=nine 点=oclock 整=precisely:整 | Vb 务必=must:务必 到=arrive>be | P 这里=here 。
    story.3:
      say: S 米娅=mia | V 迟到=late>arrive+late-adv 了=PERFECTIVE | T 二十=twenty 分钟=minute ， | M2 紧张=nervously 地=ADVERBIAL | V2 走进=enter:走进 | P2 空无一人=empty:空无一人 的=ATTRIBUTIVE 会议室=conference-room 。
      clauses: 2=main
    story.4:
      say: S 我们=we | X@adverb-before-verb 是不是=QUESTION | M 因为=because-of 我=i | V 失去=lose 了=PERFECTIVE | O 这位=this+CLASSIFIER 客户=client ？
    story.5:
      say: S 他=he | X 预计=expect | T 十=ten 点=oclock | V 到=arrive>expect ， | S2 我=i | V2 说=say | O2 九=nine 点=oclock ， | L3 是=be 因为=because | S3 我=i | M3 太=too>well | V3 了解=know:了解 | O3 您=you:您+POLITE | X3@particle-last(了) 了=EMPHASIS 。
      clauses: 2=main 3=under-2
  questions:
    - 米娅迟到了多久？ | 二十分钟。 | 五分钟。 | 一个小时。
    - 客户为什么不在？ | 会议晚一些才开始。 | 他已经走了。 | 他没赶上火车。

two-sides:
  title: 两个方面
  patterns:
    contrasting-facts:
      name: 对比两个事实
      shape:
        - S V O ， 而 S V O
        - S V O ， S 却 V O
      notes: whereas-with(而) linker-between-clauses linker-after-subject
    despite-obstacles:
      name: 有阻碍也依然成立
      shape:
        - 尽管 … ， S 还是 V
        - 即使 … ， S 也 V
      notes: despite-with(尽管) even-if-with(即使) fixed-pair(即使,也)
  sentences:
    contrasting-facts.1:
      say: S 奥马尔=omar | V 是=be | C 乐观主义者=optimist ， | L2 [ 而=whereas@whereas-with(而) ] | S2 他的=his 妻子=wife | V2 是=be | C2 悲观主义者=pessimist 。
      clauses: 2=main
      also: S2 V2 C2 ， L2 S V C
      not: 而 他的 妻子 > 他的 妻子 而 @linker-between-clauses / 和 他的 妻子 / 的时候 他的 妻子 @whereas-with(而)
    contrasting-facts.2:
      say: S 我=i | V 喜欢=like | O 当代=contemporary 建筑=architecture ， | S2 [ 我=i>my ] 哥哥=older-brother | L2 [ 却=whereas:却@whereas-with(却) ] | V2 更喜欢=prefer | O2 中世纪=medieval 城堡=castle 。
      clauses: 2=main
      not: 我 哥哥 却 更喜欢 > 却 我 哥哥 更喜欢 @linker-after-subject / 我 哥哥 更喜欢 却 @linker-before-verb / 我 哥哥 和 更喜欢 @whereas-with(却)
    contrasting-facts.3:
      say: S 城市=urban 人口=population | V 在=PROGRESSIVE 增长=grow ， | L2 [ 而=whereas@whereas-with(而) ] | S2 农村=rural 人口=population | V2 在=PROGRESSIVE 减少=shrink:减少 。
      clauses: 2=main
      also:
        - S2 V2 ， L2 S V
        - 城市人口增长，而农村人口减少
      not: 而 农村 人口 > 农村 人口 而 @linker-between-clauses / 和 农村 人口 / 跟 农村 人口 @whereas-with(而)
    contrasting-facts.4:
      say: S 你=you | V 有=have | O 固定=fixed 工资=salary ， | L2 [ 而=whereas@whereas-with(而) ] | S2 我的=my 收入=income | T2 每个月=every+month | V2 都=all:都 [ 在=PROGRESSIVE ] 变=change-intransitive 。
      clauses: 2=main
      also:
        - S V O ， L2 T2 S2 V2
        - S2 T2 V2 ， L2 S V O
        - 你工资固定，而我的收入每个月都在变
        - 我的收入每个月都在变，而你工资固定
    contrasting-facts.5:
      say: S 猫头鹰=owl | T 通常=usually | Tb [ 在=at ] 夜间=night:夜间 | V 捕猎=hunt ， | L2 [ 而=whereas@whereas-with(而) ] | S2 老鹰=eagle | T2 [ 在=in:在 ] 白天=daytime | V2 捕猎=hunt 。
      clauses: 2=main
      also:
        - T S Tb V ， L2 S2 T2 V2
        - S2 T2 V2 ， L2 S T Tb V
        - 猫头鹰通常在夜间捕猎，而老鹰在白天
        - S Tb V ， L2 S2 T T2 V2
    despite-obstacles.1:
      say: L2 尽管=despite@despite-with(尽管) | S2 雨=rain | C2 很=very 大=big>heavy-intense ， | S 她=she | X 还是=nevertheless | V 跑完=run+finish:完 了=PERFECTIVE | O [ 自己的=own>her ] 第一场=first+CLASSIFIER 马拉松=marathon 。
      also:
        - S2 L2 C2 ， S X V O
        - S L2 S2 C2 ， X V O
        - 雨很大，她还是跑完了自己的第一场马拉松
        - 尽管雨很大，她还是跑完自己的第一场马拉松了
      not: 她 还是 跑完 了 > 她 跑完 了 还是 @adverb-before-verb / 所以 她 跑完 了 / 她 或者 跑完 了 @fixed-pair(尽管,还是)
    despite-obstacles.2:
      say: L2 即使=even-if@even-if-with(即使) | S2 没人=nobody | V2 出版=publish | O2 我的=my 小说=novel ， | S 我=i | X 也=also@fixed-pair(即使,也) | V [ 会=FUTURE ] 继续=continue | Vb 写=write 。
      also:
        - (L2 O2) S2 V2 ， S X V Vb
        - 我会继续写，即使没人出版我的小说
        - L2 S2 V2 ， S X V Vb O2
        - S L2 S2 V2 O2 ， X V Vb
      not: 我 也 会 > 也 我 会 @word-before-word(我,也) / 我 就 会 / 所以 我 会 @fixed-pair(即使,也)
    despite-obstacles.3:
      say: L2 尽管=despite@despite-with(尽管) | S2 退休金=pension | C2 微薄=modest-small ， | S 他=he | L [ 却=but:却 ] | T 总是=always | M 慷慨=generously [ 地=ADVERBIAL ] | V 帮助=help:帮助 | O 邻居=neighbor 。
      also:
        - (S L2) S2 C2 ， L T M V O
        - S2 L2 C2 ， S L T M V O
        - S S2 L2 C2 ， L T M V O
    despite-obstacles.4:
      say: L2 即使=even-if@even-if-with(即使) | S2 规定=rule | V2 看起来=look-seem>seem | C2 [ 很=very ] 荒唐=absurd ， | S 你们=you-plural | X 也=also | V 必须=must 遵守=obey:遵守 。
      also:
        - S2 L2 V2 C2 ， S X V
        - L2 V2 C2 ， S X V S2
        - 你们必须遵守规定，即使看起来很荒唐
        - S L2 S2 V2 C2 ， X V
      not: 你们 也 > 也 你们 @word-before-word(你们,也) / 你们 就 / 所以 你们 @fixed-pair(即使,也)
    despite-obstacles.5:
      say: L2 尽管=despite@despite-with(尽管) | V2 遭遇=suffer:遭遇 [ 了=PERFECTIVE ] | O2 几次=several+time-occasion 挫折=setback ， | S 我们=we | M@coverb-before-verb(对) 对=about:对 结果=outcome | X 仍然=still:仍然 | C 乐观=optimistic 。
      also:
        - L2 V2 O2 ， M S X C
        - L2 S V2 O2 ， (M X) C
        - L2 V2 O2 ， S X M C
        - S L2 V2 O2 ， (M X) C
    story.1:
      say: S 妮娜=nina | V 想=want:想 | Vb 看=watch | O 星星=star ， | L2 而=whereas | S2 利奥=leo | V2 想=want:想 | V2b 待=stay | P2@destination-after-verb 在=at 壁炉=fireplace 旁边=next-to 。
      clauses: 2=main
    story.2:
      say: L2 就算=even-if:就算 | V2 只能=only+can>must | M2@detail-between-verbs 一个人=alone:一个人 | V2b 去=go ， | S 我=i | X 也=also | V 要=want:要 上=go+up | P 山=hill:山 。
    story.3:
      say: L2 尽管=despite | S2 寒风=cold+wind | C2 刺骨=icy:刺骨 ， | S 利奥=leo | X 还是=nevertheless | V 扛=carry:扛 着=DURATIVE | O 她的=her 望远镜=telescope ， | M3 一路=constantly:一路 | V3 发着牢骚=grumble+DURATIVE 。
      clauses: 3=main
    story.4:
      say: P 到=arrive>at 了=PERFECTIVE 山顶=summit>top ， | S 他=he | M 透过=through:透过 望远镜=telescope | V 一看=look+once ， | C2 惊奇=amazement | L3 得{de}=LINKER | V3 倒吸一口气=gasp 。
      clauses: 2=main 3=under-2
    story.5:
      say: T 两个=two+CLASSIFIER 小时=hour 以后=later ， | S 妮娜=nina | M 一心=desperately:一心 | V 想=want:想 | Vb 回=return:回>go | P 家=home ， | S2 利奥=leo | L2 却=whereas:却 | V2 不肯=refuse:不肯 | V2b 走=leave:走 了=CHANGE_OF_STATE 。
      clauses: 2=main
  questions:
    - 上山的路上，利奥在做什么？ | 扛望远镜。 | 唱歌。 | 拍照。
    - 最后是谁想回家？ | 妮娜。 | 利奥。 | 两个人都想。
