imagining:
  title: 想像する
  patterns:
    unreal-condition:
      name: 現実とは違う状況を想像する
      shape:
        - もし … V+たら 、 … V のに
        - … V+ば 、 … V でしょう
      notes: unreal-condition-with(たら) unreal-condition-with(ば) unreal-result-with(のに)
      forms:
        - ある → あったら
        - だ → だったら
        - 高い → 高ければ
    making-wishes:
      name: 願いを言う
      shape:
        - … V+ば いい のに
        - … V+たら いい のに と 思います
      notes: wish-with(ばいいのに) wish-with(たらいいのに)
      forms:
        - ある → あればいいのに
        - かかない → かかなければいいのに
  sentences:
    unreal-condition.1:
      say: L2 [ もし=if ] | M2 もっと=more | S2 時間=time が=SUBJECT | V2 あったら=exist+if>have@unreal-condition-with(たら) 、 | O ほかの=other 言語=language を=OBJECT | V 学ぶ=learn | X@particle-last(のに) [ のに=CONDITIONAL@unreal-result-with(のに) ] 。
      also:
        - L2 S2 M2 V2 、 O V X
        - S2 L2 M2 V2 、 O V X
        - もし時間があったら、もっとほかの言語を学ぶのに
      not: あったら > あるたら / ありたら @form-of-word(ある,あったら) / いたら @animate-or-thing(いる,ある)
    unreal-condition.2:
      say: L2 [ もし=if ] | C2 大富豪=millionaire | V2 だったら=be:だ+if@unreal-condition-with(だったら) 、 | O 何=what [ を=OBJECT ] | V する=do ？
      also: O V 、 L2 C2 V2
    unreal-condition.3:
      say: S2 給料=salary が=SUBJECT | M2 [ もっと=more ] | C2 高ければ=high+if@unreal-condition-with(ば) 、 | O [ もっと=more ] 大きい=big アパート=apartment を=OBJECT | V 買う=buy | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also: M2 S2 C2 、 O V X
      not: 高ければ > 高いば / 高いければ / 高くば @form-of-word(高い,高ければ)
    unreal-condition.4:
      say: S2 この=this トンネル=tunnel の=of 照明=lighting が=SUBJECT | M2 [ もっと=more ] | C2 明るければ=bright+if>good@unreal-condition-with(ば) 、 | S 自転車に乗る人=cyclist も=also | V 安心できる=relieved:安心する+can>feel+safe でしょう=PRESUMPTIVE 。
      also:
        - ((S2 M2)-C2 S) V
        - このトンネルの照明が明るければ、自転車に乗る人ももっと安心できるでしょう
    unreal-condition.5:
      say: L2 [ もし=if ] | S2 ミツバチ=bee が=SUBJECT | V2 消えたら=disappear+if@unreal-condition-with(たら) 、 | S 多く=many:多く の=LINKER 種類=kind>species の=of 植物=plant が=SUBJECT | V 生き残れない=survive+can+not でしょう=PRESUMPTIVE 。
      also:
        - S2 L2 V2 、 S V
        - もしミツバチが消えたら、植物の多くの種類が生き残れないでしょう
        - もしミツバチが消えたら、植物の種類の多くが生き残れないでしょう
        - もしミツバチが消えたら、多くの植物の種類が生き残れないでしょう
        - もしミツバチが消えたら、多くの種類の植物が生き残れない
      not: 消えたら > 消したら @transitive-pair(消える,消す) / 消えるたら / 消えったら @form-of-word(消える,消えたら)
    making-wishes.1:
      say: T 朝=morning 、 | M もっと=more | S 元気=energy:元気 が=SUBJECT | V あれば=exist+if>have | Vb@helper-after-verb いい=good>wish のに=OPTATIVE@wish-with(ばいいのに) 。
      also: (T M S) V Vb
      not: あれば > あるば / ありば / ある @form-of-word(ある,あれば)
    making-wishes.2:
      say: S ルームメイト=roommate が=SUBJECT | O あんなに=so-degree:あんなに 大きな=large>loudly いびき=snore を=OBJECT | V かかなければ=snore+not+if | Vb@helper-after-verb いい=good>wish のに=OPTATIVE@wish-with(ばいいのに) 。
      also:
        - O S V Vb
        - ルームメイトがあんなにいびきをかかなければいいのに
      not: かかなければ > かかないば / かきなければ / かかないければ @form-of-word(かく,かかなければ)
    making-wishes.3:
      say: S サラ=sara は=TOPIC 、 | S2 病院=hospital の=of スケジュール=schedule が=SUBJECT | M2 もっと=more | C2 柔軟=flexible | V2 なら=be:だ+if | V2b@helper-after-verb いい=good>wish [ のに=OPTATIVE@wish-with(ならいいのに) ] | L2 と=QUOTATIVE | V 思っています=think>wish 。
      clauses: 2=O
      also: (S (S2 M2)-C2-V2-V2b-L2) V
    making-wishes.4:
      say: S レオ=leo>you も=also | M [ 私たち=we と=with ] 一緒に=together>with | O この=this 虹=rainbow を=OBJECT | V 見られたら=see+can+if | Vb@helper-after-verb いい=good>wish のに=OPTATIVE@wish-with(たらいいのに) 。
      also:
        - (S M O) V Vb
        - レオも私たちと一緒にこの虹を見られたらいいな
        - レオも私たちと一緒にこの虹を見られたらいいのにな
        - この虹をレオと一緒に見られたらいいのに
        - レオと一緒にこの虹を見られたらいいのに
        - この虹をレオと一緒に見られたらいいな
        - レオと一緒にこの虹を見られたらいいな
        - レオもこの虹を私たちと一緒に見られたらいいな
        - レオもこの虹を私たちと一緒に見られたらいいのにな
        - この虹をレオも私たちと一緒に見られたらいいのにな
        - レオ、私たちと一緒にこの虹を見られたらいいのに
        - 私たちと一緒にこの虹を見られたらいいのにな
        - (M O) V Vb ~S
      not: いい のに > のに いい @word-before-word(いい,のに) / いい な のに @word-not-needed(な) / いい だ のに @word-not-needed(だ)
    making-wishes.5:
      say: P2 静かな=quiet 郊外=suburb に=in:〜に | V2 住めたら=live+can+if | V2b@helper-after-verb [ いい=good>wish のに=OPTATIVE@wish-with(たらいいのに) ] | L2 と=QUOTATIVE | V 思う=think>wish こと=NOMINALIZER>ever は=TOPIC あります=exist | X か=QUESTION 。
      clauses: 2=O
      also: 静かな郊外に住めたらいいと思うことはありますか
    story.1:
      say: V2 疲れて=tired+CONVERB 憂うつな=gloomy | S トム=tom は=TOPIC 、 | P 暑い=hot:暑い 厨房=kitchen:厨房 で=in:〜で | O じゃがいも=potato の=of 皮=peel+PART を=OBJECT | V むいています=peel 。
      clauses: 2=in-S
    story.2:
      say: M レストラン=restaurant の代わりに=instead-of | S ヨット=yacht が=SUBJECT | V あれば=exist+if>have | Vb@helper-after-verb いい=good>wish のに=OPTATIVE 。
    story.3:
      say: L2 もし=if | S2 ヨット=yacht が=SUBJECT | V2 あったら=exist+if>have 、 | T 一日中=all+day | O 何=what を=OBJECT | V する=do | X の=QUESTION+FAMILIAR ？
    story.4:
      say: P2 島=island まで=to:〜まで | V2 航海して=sail+CONVERB 、 | R 村人=villager に=for:〜に | O 魚=fish の=of シチュー=stew を=OBJECT | V 作る=make>cook | X よ=EMPHASIS 。
    story.5:
      say: X おめでとう=congratulations 、 | T たった今=just | O 二軒目=second+CLASSIFIER>other の=LINKER レストラン=restaurant を=OBJECT | V オープンした=open:オープンする | Xb ね=SOFTENER ！
  questions:
    - トムは空想しながら何をしていますか。 | じゃがいもの皮をむいています。 | 食器を洗っています。 | パンを焼いています。
    - トムは島に行ったら何をすると言っていますか。 | 人々に料理を作る。 | 浜辺で寝る。 | 家を建てる。

regrets:
  title: 後悔
  patterns:
    unreal-past:
      name: 違う過去を想像する
      shape:
        - … V+ていれば 、 … V+た のに
        - … V+ていたら 、 … V+ていた でしょう
      notes: unreal-past-with(ていれば) unreal-result-with(たのに)
      forms:
        - 出る → 出ていれば
        - 選ぶ → 選んでいたら
        - 来ない → 来なかったら
    past-mistakes:
      name: どうすべきだったかを言う
      shape:
        - … V べき でした
        - … V べき ではなかった
      notes: should-have-with(べきだった) plain-verb-with(べき)
      forms:
        - 読む → 読むべきだった
        - 使う → 使うべきではなかった
  sentences:
    unreal-past.1:
      say: T2 [ もっと=more ] 早く=early | V2 出ていれば=leave+PERFECT+if@unreal-past-with(ていれば) 、 | O 電車=train に=to | V 間に合った=catch-transport | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also: O V X 、 T2 V2
      not: 出ていれば > 出ているば / 出ていたば @form-of-word(出ている,出ていれば) / 出ていたと @word-for-this-sense(ば,と)
    unreal-past.2:
      say: M2 レシピ=recipe どおりに=in-accordance-with:〜どおりに>follow | V2 作っていれば=make+PERFECT+if>follow@unreal-past-with(ていれば) 、 | S パンケーキ=pancake は=TOPIC | V 焦げなかった=burn-intransitive+not | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also:
        - S M2 V2 V X
        - S V X 、 M2 V2
        - レシピどおりに作っていれば、パンケーキ焦げなかったのに
      not: 焦げなかった > 焦げないだった / 焦げないかった / 焦げなくて @form-of-word(焦げる,焦げなかった)
    unreal-past.3:
      say: O2 ほかの=other ルート=route [ を=OBJECT ] | V2 選んでいたら=choose+PERFECT+if@unreal-past-with(ていたら) 、 | T [ もっと=more ] 早く=early>soon | V 着いた=arrive | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also: T V X 、 O2 V2
    unreal-past.4:
      say: L2 [ もし=if ] | S2 ヘリコプター=helicopter が=SUBJECT | V2 来なかったら=come+not+if@unreal-past-with(なかったら) 、 | S 船員たち=sailor+PLURAL は=TOPIC | V 溺れていた=drown+PERFECT [ でしょう=PRESUMPTIVE ] 。
      also: ((L2 S2)-V2 S) V
      not: 来なかったら > 来ないたら / 来ないかったら / 来ないだったら @form-of-word(来る,来なかったら)
    unreal-past.5:
      say: S2 雇い主=employer が=SUBJECT | M2 もっと=more | O2 [ 給料=salary>pay を=OBJECT ] | V2 払っていたら=pay+PERFECT+if@unreal-past-with(ていたら) 、 | S 彼女=she は=TOPIC | V 辞めていた=resign+PERFECT でしょう=PRESUMPTIVE | X か=QUESTION 。
      also: ((S2 M2 O2)-V2 S) V X
    past-mistakes.1:
      say: S [ 私=i は=TOPIC ] | O 契約書=contract:契約書 を=OBJECT | M もっと=more 慎重に=carefully | V 読む=read べき=should でした=PAST@should-have-with(べきでした) 。
      also:
        - (S O M) V
        - 私はもっと契約書を慎重に読むべきでした
        - 契約書はもっと慎重に読むべきでした
      not: 読む > 読んだ / 読んで / 読み @plain-verb-with(べき)
    past-mistakes.2:
      say: O2 この=this 薬=medication を=OBJECT | V2 飲む=drink>take-medicine | L2 前に=before 、 | R 医者=doctor に=to | V 相談する=consult べき=should でした=PAST@should-have-with(べきでした) 。
      also: R O2 V2 L2 V
      not: べき でした > べき ました / べき かった @should-have-with(べきでした) / でした べき @word-before-word(べき,でした)
    past-mistakes.3:
      say: O 貯金=savings を=OBJECT | M 全部=everything>all | Mb 家具=furniture に=on:〜に | V 使う=use>spend べき=should じゃなかった=not+PAST@should-have-with(べきじゃなかった) | X [ ね=SOFTENER ] 。
      also:
        - (O M Mb) V X
        - 貯金全部を家具に使うべきじゃなかったね
        - 家具に貯金全部を使うべきじゃなかったね
        - 貯金全部、家具に使うべきじゃなかったね
        - 家具に貯金全部使うべきじゃなかったね
      not: 使う > 使わない / 使った / 使って @plain-verb-with(べき)
    past-mistakes.4:
      say: S メーカー=manufacturer は=TOPIC 、 | M 欠陥のある=faulty ケーブル=cable について=about | R 顧客=customer:顧客 に=to | V 警告する=warn べき=should でした=PAST@should-have-with(べきでした) 。
      also: (S M R) V
    past-mistakes.5:
      say: S [ 私=i は=TOPIC ] | O 彼女の=her 批判=criticism に=to | M もっと=more 冷静に=calmly | V 対応する=respond べき=should だった=PAST@should-have-with(べきだった) [ でしょう=PRESUMPTIVE ] | X か=QUESTION 。
      also:
        - (S O M) V X
        - 彼女の批判にはもっと冷静に対応するべきだったでしょうか
        - 私はもっと彼女の批判に冷静に対応するべきだったでしょうか
    story.1:
      say: S2 シルバさん=mr-silva が=SUBJECT | P2 長い=long 旅行=trip から=from | V2 戻る=return | L2 と=when-link:と>and 、 | S 庭=garden は=TOPIC | C 雑草=weed だらけ=full:〜だらけ | V です=be>find 。
    story.2:
      say: X すみません=sorry 、 | O お庭=garden+HONORIFIC を=OBJECT | V 放っておく=neglect べき=should ではありませんでした=not+PAST 。
    story.3:
      say: T そのあと=then:そのあと | S 二人=two+person>they は=TOPIC 、 | P 生け垣=hedge の=of 後ろ=behind に=at:〜に | O 巨大な=enormous かぼちゃ=pumpkin を=OBJECT | V 発見します=discover 。
    story.4:
      say: S2 私=i が=SUBJECT | P2 ここ=here に=at:〜に | V2 いたら=exist:いる+if>be 、 | O これ=this:これ>this+plant も=also | M 雑草=weed と=with 一緒に=together | V 抜いていた=remove:抜く+PERFECT でしょう=PRESUMPTIVE 。
    story.5:
      say: S2 かぼちゃ=pumpkin は=TOPIC | O2 賞=prize を=OBJECT | V2 取り=take+CONVERB>win 、 | S オマル=omar は=TOPIC | T 今では=now | M 誇らしげに=proudly | O 自分=self を=OBJECT | C 園芸家=gardener と=QUOTATIVE | V 呼んでいます=call-name 。
  questions:
    - かぼちゃはどこで育っていますか。 | 生け垣の後ろ。 | 門のそば。 | ベンチの下。
    - かぼちゃはなぜ抜かれずに済みましたか。 | オマルが庭を放っておいたから。 | オマルが毎日水をやったから。 | シルバさんが覆いをかけたから。

getting-things-done:
  title: 人に任せる
  patterns:
    having-things-done:
      name: 何かをしてもらう
      shape: S+は O+を V+て もらいます
      notes: have-done-with(てもらう) verb-form-before(もらう,CONVERB)
      forms:
        - 修理する → 修理してもらう
        - 塗る → 塗ってもらう
    making-and-letting:
      name: 人に何かをさせる・させてあげる
      shape:
        - S+は R+に O+を V+させます
        - S+は O+を V+させて くれます
      notes: causative-with(させる) permission-with(させてくれる)
      forms:
        - 変える → 変えさせる
        - 置く → 置かせる
        - する → させる
  sentences:
    having-things-done.1:
      say: S [ 私=i は=TOPIC ] | P 市場=market の=of 近く=near の=of 店=store で=at | O ノートパソコン=laptop を=OBJECT | V 修理して=repair もらいました=receive:もらう@have-done-with(てもらう) 。
      also:
        - (S P O) V
        - ノートパソコンは市場の近くの店で修理してもらいました
        - 私は市場近くの店でノートパソコンを修理してもらいました
        - 私はノートパソコンを市場近くの店で修理してもらいました
      not: 修理して > 修理する / 修理した / 修理されて @form-of-word(修理する,修理して)
    having-things-done.2:
      say: T 来週=next+week 、 | O 台所=kitchen の=of 天井=ceiling を=OBJECT | V 塗って=paint もらいます=receive:もらう@have-done-with(てもらう) 。
      also: O T V
      not: 塗って もらいます > 塗られて もらいます @form-of-word(塗る,塗って) / 塗って もらいました @tense-matches-time / もらいます 塗って @word-before-word(塗って,もらいます)
    having-things-done.3:
      say: P どこ=where で=at | O 卒業証書=diploma を=OBJECT | M 英語=english に=into:〜に | V 訳して=translate もらえます=receive:もらう+can@have-done-with(てもらう) | X か=QUESTION 。
      also: (P O M) V X
    having-things-done.4:
      say: T 冬=winter [ の=of ] 前に=before | O 煙突=chimney を=OBJECT | V 掃除して=clean-verb もらった=receive:もらう@have-done-with(てもらう) ほうがいい=should:ほうがいい です=POLITE | X [ よ=EMPHASIS ] 。
      also: O T V X
    having-things-done.5:
      say: S ノバクさん=ms-novak は=TOPIC | M カンファレンス=conference のために=for | O 新しい=new パンフレット=brochure を=OBJECT | V 印刷して=print もらいました=receive:もらう@have-done-with(てもらう) 。
      also: (S M O) V
      not: 印刷して > 印刷されて / 印刷する / 印刷しって @form-of-word(印刷する,印刷して)
    making-and-letting.1:
      say: S クライアント=client は=TOPIC | R [ 私たち=we に=to ] | O デザイン=design を=OBJECT | M 三回=three+time-occasion | V 変えさせました=change+CAUSATIVE@causative-with(させる) 。
      also: (S R O M) V
      not: 変えさせました > 変えせました / 変えるさせました @form-of-word(変える,変えさせました) / 変わりました @form-needed(CAUSATIVE)
    making-and-letting.2:
      say: S 大家さん=landlady は=TOPIC | P 地下室=cellar に=in:〜に | O 自転車=bicycle を=OBJECT | V 置かせて=put+CAUSATIVE>keep-store+let くれます=APPLICATIVE@permission-with(せてくれる) 。
      also: (S P O) V
      not: 置かせて > 置きさせて / 置くさせて / 置かせる @form-of-word(置く,置かせて)
    making-and-letting.3:
      say: S この=this メロディー=melody は=TOPIC | T いつも=always | R [ 私=i に=to ] | O 妻=wife を=OBJECT | V 思い出させます=remember+CAUSATIVE>think@causative-with(せる) 。
      also: (S T R O) V
    making-and-letting.4:
      say: R 犬=dog に=to | O じゅうたん=rug [ を=OBJECT ] | V かませないで=chew+let+not@permission-with(せる) | X [ ね=SOFTENER>please ] 。
      also: O R V X
      not: 犬 に > 犬 を / 犬 が / 犬 で @verb-takes-preposition(かませる,に)
    making-and-letting.5:
      say: S サラ=sara と=and:〜と オマル=omar は=TOPIC | T 昨日=yesterday 、 | R 娘=daughter に=to | O ケーキ=cake の=of 飾りつけ=decorate+VERBAL_NOUN を=OBJECT | V させて=let あげました=APPLICATIVE@permission-with(させてあげる) 。
      also:
        - (S T R O) V
        - オマルとサラは昨日、娘にケーキの飾りつけをさせてあげました
        - 昨日、オマルとサラは娘にケーキの飾りつけをさせてあげました
        - サラとオマルは昨日、娘にケーキを飾りつけさせてあげました
        - 昨日、サラとオマルは娘にケーキを飾りつけさせてあげました
    story.1:
      say: S オマル=omar は=TOPIC | M 学校=school の=of コンサート=concert のために=for 、 | O 一着しかない=only-adj:一着しかない スーツ=suit を=OBJECT | V クリーニングして=clean-verb:クリーニングする もらいます=receive:もらう 。
    story.2:
      say: V2 出かける=go-out>leave | L2 前に=before 、 | P ひざ=lap の=of 上=on で=at | R 娘=daughter に=to | O さくらんぼ=cherry を=OBJECT | V 食べさせて=eat+let あげます=APPLICATIVE 。
    story.3:
      say: P2 上着=jacket に=on:〜に | S2 赤い=red しみ=stain が=SUBJECT | V2 でき=appear:できる+CONVERB 、 | S サラ=sara は=TOPIC | O オマル=omar>he を=OBJECT | M じっと=still-motionless | V 立たせます=stand+CAUSATIVE 。
    story.4:
      say: L そして=and | M 冷静に=calmly 、 | P しみ=stain の=of 上=over に=at:〜に | O チューリップ=tulip を=OBJECT | V ピンで留めます=pin-verb 。
    story.5:
      say: P コンサート=concert で=at | S 同僚たち=colleague+PLURAL は=TOPIC 、 | O2 こんなに=so-degree:こんなに おしゃれな=elegant オマル=omar>he は=TOPIC | V2 見た=see>look-seem こと=NOMINALIZER が=SUBJECT ない=not>never | L2 と=QUOTATIVE>that-clause | V 言います=say 。
      clauses: 2=O
  questions:
    - しみの原因は何ですか。 | さくらんぼ。 | トマトスープ。 | 赤いペンキ。
    - サラはどうやって問題を解決しますか。 | しみを隠します。 | 上着を洗います。 | スーツを借ります。

cause-and-effect:
  title: 原因と結果
  patterns:
    degree-and-result:
      name: 程度とその結果を言う
      shape:
        - あまりに C+くて 、 … V
        - あまりに … ので 、 … V
        - … V ほど C
      notes: degree-result-with(あまりに) degree-result-with(ほど)
      forms:
        - 濃い → 濃くて
        - 多い → 多くて
    growing-together:
      name: 連動して変わる二つのこと
      shape:
        - V+ば V ほど 、 … V
        - C+ければ C ほど 、 … V
      notes: in-step-with(ほど) fixed-pair(ば,ほど)
      forms:
        - こする → こすればこするほど
        - 大きい → 大きければ大きいほど
  sentences:
    degree-and-result.1:
      say: S スープ=soup は=TOPIC 、 | S2 誰も=nobody | V2 飲めない=drink+can+not>eat+can | L2 ほど=so-degree:〜ほど@degree-result-with(ほど) | C しょっぱかった=salty+PAST | V [ です=POLITE>be ] 。
      also: S2 V2 L2 S C V
      not: 飲めない ほど > ほど 飲めない @linker-last / 飲める ほど @negative-concord(誰も) / 飲めません ほど @plain-verb-with(ほど)
    degree-and-result.2:
      say: S2 霧=fog が=SUBJECT | M2 あまりに=so-degree:あまりに@degree-result-with(あまりに) | C2 濃くて=dense+CONVERB 、 | S 橋=bridge が=SUBJECT | V 見えませんでした=see:見える+not 。
      also:
        - M2 S2 C2 、 S V
        - S 、 (S2 M2) C2 V
      not: 濃くて > 濃いで / 濃いて / 濃いくて @form-of-word(濃い,濃くて)
    degree-and-result.3:
      say: S2 彼女=she が=SUBJECT | M2 あまりに=so-degree:あまりに@degree-result-with(あまりに) | M2b 堂々と=confidently:堂々と | V2 話した=speak | L2 ので=because>that-clause 、 | S 投資家たち=investor+PLURAL は=TOPIC | O [ その=that ] 言葉=word を=OBJECT | M すべて=all>every | V 信じました=believe 。
      also:
        - (S2 M2) M2b V2 L2 、 (S O M / S M O / O S M) V
        - S 、 S2 M2 M2b V2 L2 、 O M V
        - 彼女があまりに堂々と話したので、投資家たちはその言葉すべてを信じました
        - 彼女はあまりに堂々と話したので、投資家たちがその言葉をすべて信じました
    degree-and-result.4:
      say: C2 あまりに=so-degree:あまりに>such@degree-result-with(あまりに) 疲れる=exhausting 一日=day:一日 | V2 だった=be:だ+PAST | L2 ので=because>that-clause 、 | T 晩ご飯=dinner の=of 最中=during:〜の最中 に=at:〜に | V 眠り込んで=fall-asleep しまいました=PERFECTIVE 。
      also: T 、 C2 V2 L2 V
    degree-and-result.5:
      say: S2 候補者=candidate が=SUBJECT | M2 あまりに=so-degree:あまりに@degree-result-with(あまりに) | C2 多くて=many:多い+CONVERB 、 | S 面接=job-interview は=TOPIC | T [ まる=whole:まる>all ] 一週間=one+week | V 続きました=last-verb 。
      also:
        - (S2 M2) C2 、 (S T) V
        - S (S2 M2) C2 、 T V
      not: 多くて > 多いで / 多いくて / 多いだから @form-of-word(多い,多くて)
    growing-together.1:
      say: V2 練習=practice-verb [ すれば=do+if ] する=do | L2 ほど=more:〜ほど@in-step-with(ほど) 、 | M 自信を持って=confidently | V 話せます=speak+can 。
      not: すれば する > すれば します / すれば して @plain-verb-with(ほど) / する すれば @word-before-word(すれば,する)
    growing-together.2:
      say: S2 ローン=loan が=SUBJECT | C2 [ 大きければ=big+if ] 大きい=big | L2 ほど=more:〜ほど@in-step-with(ほど) 、 | S 毎月の=monthly 支払い=payment も=also | C 高く=high | V なります=become>be 。
      also: S 、 S2 C2 L2 C V
      not: 大きければ > 大きいば / 大きいければ / 大きれば @form-of-word(大きい,大きければ)
    growing-together.3:
      say: O2 目=eye を=OBJECT | V2 [ こすれば=rub+if ] こする=rub | L2 ほど=more:〜ほど@in-step-with(ほど) 、 | V かゆくなります=itch | X [ よ=EMPHASIS ] 。
      not: こする ほど > ほど こする @linker-last / こする より @word-for-this-sense(ほど,より) / こすって ほど @plain-verb-with(ほど)
    growing-together.4:
      say: O2 [ 使う=use ] プラスチック=plastic を=OBJECT | V2 [ 減らせば=reduce+if>less ] 減らす=reduce>less+use | L2 ほど=more:〜ほど@in-step-with(ほど) 、 | S 環境=environment へ=to:〜へ の=LINKER 害=damage:害>harm-verb も=also | V 減る=shrink>less | X [ よ=EMPHASIS ] 。
      also: S 、 O2 V2 L2 V X
    growing-together.5:
      say: S2 干ばつ=drought が=SUBJECT | T2 [ 長く=long-time ] | V2 [ 続けば=last-verb+if ] 続く=last-verb | L2 ほど=more:〜ほど@in-step-with(ほど) 、 | S 小麦=wheat は=TOPIC | C 高く=high>expensive | V なりました=become 。
      also:
        - ((S2 T2)-V2-L2 S) C V
        - 干ばつは長く続けば続くほど、小麦が高くなりました
    story.1:
      say: S シルバさん=mr-silva の=POSSESSIVE 猫=cat が=SUBJECT 、 | S2 誰=who>nobody の=POSSESSIVE 手=hand も=also | V2 届かない=reach:届く+not | L2 ほど=so-degree:〜ほど | M 高く=high-adv | P 松の木=pine-tree に=to | V 登ります=climb 。
    story.2:
      say: S2 近所の人たち=neighbor+PLURAL が=SUBJECT | M2 大声で=loudly | V2 叫べば=shout+if 叫ぶ=shout | L2 ほど=more:〜ほど 、 | S 猫=cat>it は=TOPIC | P 枝=branch の=of 先=ahead>far へ=to:〜へ | V はっていきます=crawl 。
    story.3:
      say: S レオ=leo は=TOPIC | P2 木=tree に=to | V2 登ります=climb | L2 が=but:〜が 、 | C3 あまりに=so-degree:あまりに 怖くて=scared+CONVERB | V 動けなく=move+can+not なります=become 。
    story.4:
      say: S 猫=cat は=TOPIC | V2 あくびをし=yawn+CONVERB 、 | O3 レオ=leo>he を=OBJECT | V3 またいで=step-verb:またぐ+CONVERB 、 | M 晩ご飯=dinner を=OBJECT 食べ=eat に=for:〜に | V 下りていきます=descend 。
    story.5:
      say: S シルバさん=mr-silva は=TOPIC | O2 はしご=ladder を=OBJECT | V2 持ってきて=bring+CONVERB 、 | R3 記者=journalist に=to は=CONTRAST | V3 言わない=say+not>tell+not | L3 と=QUOTATIVE | V 約束します=promise 。
      clauses: 3=O
  questions:
    - レオはなぜ動けなくなるのですか。 | 怖いから。 | けがをしたから。 | コートが引っかかったから。
    - 結局、はしごが必要になるのは誰ですか。 | レオ。 | 猫。 | 近所の子ども。

in-what-order:
  title: 物事の順序
  patterns:
    earlier-past:
      name: それより前に起きていたこと
      shape: … V+た とき 、 S+は もう V+ていました
      notes: earlier-past-with(ていた) already-with(もう)
      forms:
        - 閉まる → 閉まっていた
        - 直す → 直していた
    time-limits:
      name: いつ始まり、いつ終わるかを言う
      shape:
        - … V+たら すぐ V
        - … V+た とたん 、 … V
        - … V まで 、 … V
      notes: as-soon-as-with(たらすぐ) as-soon-as-with(とたん) until-with(まで)
      forms:
        - 終わる → 終わったらすぐ
        - 現れる → 現れたとたん
        - なる → なるまで
  sentences:
    earlier-past.1:
      say: P2 大使館=embassy に=to | V2 着いた=reach:着く | L2 とき=when-link [ に=at:〜に ] は=TOPIC 、 | T もう=already | V 閉まっていました=close:閉まる+PAST_PERFECT@earlier-past-with(ていました) 。
      also:
        - 大使館に着いたときに、もう閉まっていました
        - 着いたときに、大使館はもう閉まっていました
        - 着いたときに、もう大使館は閉まっていました
        - 大使館は、着いたときにもう閉まっていました
      not: 閉まっていました > 閉まっています @tense-matches-time / 閉まっているでした / 閉まるでした @earlier-past-with(ていました)
    earlier-past.2:
      say: S ミア=mia は=TOPIC 、 | O2 クライアント=client の=POSSESSIVE 質問=question を=OBJECT | V2 誤解していた=misunderstand+PAST_PERFECT@earlier-past-with(ていた) | L2 こと=NOMINALIZER>that-clause に=to | V 気がつきました=realize 。
      clauses: 2=O
      also: O2 V2 L2 S V
      not: 誤解していた こと > 誤解していて こと @form-of-word(誤解する,誤解していた) / 誤解していた @word-needed(こと) / 誤解していた もの @word-for-this-sense(こと,もの)
    earlier-past.3:
      say: S2 配管工=plumber が=SUBJECT | V2 着いた=arrive | L2 とき=when-link 、 | S [ 私たち=we は=TOPIC ] | T もう=already | O 水漏れ=leak-noun を=OBJECT | V 直していました=fix+PAST_PERFECT@earlier-past-with(ていました) 。
      also:
        - S2 V2 L2 、 (S T O) V
        - S 、 S2 V2 L2 (T O) V
        - 配管工が着いたときは、もう水漏れを直していました
        - 配管工が着いたとき、水漏れはもう直していました
        - 配管工が着いたときは、水漏れをもう直していました
        - 配管工が着いたとき、もう水漏れは直していました
        - 水漏れは、配管工が着いたときもう直していました
      not: 直していました > 直しています / 直します @tense-matches-time / 直ります @transitive-pair(直る,直す)
    earlier-past.4:
      say: O2 生物学=biology を=OBJECT | V2 勉強し=study 始める=start | L2 前に=before 、 | O 顕微鏡=microscope を=OBJECT | V 使った=use こと=NOMINALIZER>ever [ は=TOPIC ] あった=exist+PAST@earlier-past-with(たことがあった) ？
      also:
        - O O2 V2 L2 V
        - O V 、 O2 V2 L2
        - 生物学を勉強し始める前に、顕微鏡は使ったことあった
        - 生物学を勉強し始める前には、顕微鏡を使ったことあった
        - 生物学を始める前に、顕微鏡を使ったことはあった
    earlier-past.5:
      say: S2 持ち物=belongings が=SUBJECT | V2 なくなっていた=vanish+PAST_PERFECT@earlier-past-with(ていた) | L2 ので=because 、 | S 乗客たち=passenger+PLURAL は=TOPIC | V 激怒していました=furious+be 。
      also: S 、 S2 V2 L2 V
    time-limits.1:
      say: S2 ゼミ=seminar [ が=SUBJECT ] | V2 終わったら=end-verb+when-link 、 | T すぐ=immediately>as-soon-as@as-soon-as-with(たらすぐ) | V 電話する=call | X [ ね=SOFTENER ] 。
      also:
        - T V X 、 S2 V2
        - V X 、 S2 V2 T
    time-limits.2:
      say: O 生地=mixture:生地 [ を=OBJECT ] 、 | C2 なめらか=smooth に=ADVERBIAL | V2 なる=become | L2 まで=until@until-with(まで) | M やさしく=gently | V かき混ぜて=stir+IMPERATIVE 。
      also: (O C2-V2-L2 M) V
      not: なる まで > なった まで / なって まで @plain-verb-with(まで) / まで なる @linker-last
    time-limits.3:
      say: S2 指揮者=conductor が=SUBJECT | V2 現れた=appear | L2 とたん=as-soon-as:〜とたん@as-soon-as-with(とたん) 、 | S 観客=audience は=TOPIC | V 拍手し=clap 始めました=begin 。
      also: S 、 S2 V2 L2 V
      not: 現れた > 現れる / 現れて / 現れます @verb-form-before(とたん,PAST)
    time-limits.4:
      say: O2 お支払い=payment+HONORIFIC を=OBJECT | V2 いただく=receive:いただく+HUMBLE | L2 まで=until@until-with(まで) 、 | S [ 私たち=we は=TOPIC ] | O プロジェクト=project を=OBJECT | V 始められません=start+can+not 。
      also:
        - (O2-V2-L2 S O) V
        - お支払いをいただくまでは、プロジェクトを始められません
        - お支払いをいただくまで、プロジェクトは始められません
        - プロジェクトは、お支払いをいただくまで始められません
    time-limits.5:
      say: S 歩行者=pedestrian は=TOPIC 、 | S2 信号=traffic-light が=SUBJECT | C2 青=blue>green に=to | V2 なる=become | L2 まで=until@until-with(まで) | M 辛抱強く=patiently | V 待ちました=wait 。
      also: (S S2-C2-V2-L2 M) V
      not: なる まで > なった まで / なりました まで @plain-verb-with(まで) / なる までに @word-for-this-sense(まで,までに)
    story.1:
      say: S ニーナ=nina は=TOPIC 、 | T2 明け方=dawn に=at:〜に | M2 突然=suddenly | S2 ノートパソコン=laptop が=SUBJECT | V2 故障する=break-down | L2 まで=until 、 | O 卒業論文=thesis に=to | V 取り組んでいました=work:取り組む 。
    story.2:
      say: T2 一度も=never | O2 バックアップ=backup を=OBJECT | V2 取っていなかった=take+not+PAST_PERFECT>make | L2 ので=because>so 、 | M 泣きながら=cry+while>tear | R トム=tom に=to | V 電話しました=call 。
    story.3:
      say: S トム=tom>he は=TOPIC | O2 知らせ=news を=OBJECT | V2 聞く=hear:聞く | L2 と=when-link:と すぐ=as-soon-as 、 | O 印刷した=print 写し=copy を=OBJECT | V 持ってきて=bring くれました=APPLICATIVE 。
    story.4:
      say: S ニーナ=nina>she は=TOPIC 、 | T2 日曜日=sunday に=on:〜に | O2 下書き=draft を=OBJECT | V2 送っていた=send+PAST_PERFECT | L2 こと=NOMINALIZER>that-clause を=OBJECT | V 忘れていた=forget+PAST_PERFECT のです=EMPHASIS 。
      clauses: 2=O
    story.5:
      say: O2 何も=nothing | V2 わからなかった=understand+not | L2 けど=but:〜けど 、 | R お客さん=customer みんな=everyone>every に=to | M 自慢して=proudly:自慢して | V 見せていた=show んだ=EMPHASIS ！
  questions:
    - ニーナは何を忘れていましたか。 | トムが下書きを持っていること。 | パスワード。 | 試験の日。
    - トムは論文をどうしていましたか。 | お客さんに見せていました。 | 間違いを直していました。 | レシピを書き込んでいました。

making-a-case:
  title: 主張する
  patterns:
    adding-a-point:
      name: さらに強い点を加える
      shape:
        - … だけでなく 、 O+も V
        - … V だけでなく 、 S+も C です
      notes: not-only-with(だけでなく,も)
      forms:
        - 子ども → 子どもだけでなく
        - 特定しました → 特定しただけでなく
        - クリーンだ → クリーンなだけでなく
    one-or-none:
      name: どちらか一方、またはどちらもない
      shape:
        - … か 、 … か
        - … も … も V+ません
      notes: either-or-with(か) neither-nor-with(も〜も〜ない)
  sentences:
    adding-a-point.1:
      say: A この=this アパート=apartment は=TOPIC | C2 居心地がいい=cozy | L2 だけでなく=only+not@not-only-with(だけでなく,も) 、 | S 家賃=rent-noun>affordable も=also | C 手頃=affordable | V です=be 。
      also: C2 L2 、 A S C V
      not: だけでなく > だけなく / でなくだけ @fixed-expression(だけでなく) / しかなく @word-for-this-sense(だけ,しか)
    adding-a-point.2:
      say: A 太陽光=solar:太陽光 エネルギー=energy は=TOPIC | M2 石炭=coal より=than | C2 クリーン=clean:クリーン な=LINKER | L2 だけでなく=only+not@not-only-with(だけでなく,も) 、 | S [ 費用=cost-noun>cheap も=also ] | C 安い=cheap | V [ です=be ] 。
      also:
        - M2 C2 L2 、 A S C V
        - A C2 L2 、 (M2 S) C V
        - M2 A C2 L2 、 S C V
    adding-a-point.3:
      say: O2 問題=problem を=OBJECT | V2 特定した=identify | L2 だけでなく=only+not@not-only-with(だけでなく,も) 、 | O 解決策=solution も=also | V 見つけました=find | X [ ね=SOFTENER ] 。
      also: 問題を特定して、解決策も見つけましたね
      not: 特定した > 特定しました / 特定して @form-of-word(特定する,特定した) / 特定した な @word-not-needed(な)
    adding-a-point.4:
      say: S ワクチン=vaccine は=TOPIC | O 子どもたち=child+PLURAL だけでなく=only+not@not-only-with(だけでなく,も) 、 | Ob 地域社会=community 全体=whole も=also | V 守ります=protect 。
      also:
        - O 、 Ob S V
        - O 、 S Ob V
      not: 子どもたち だけでなく > だけでなく 子どもたち @word-after-noun(だけでなく) / 子どもたち だけなく @fixed-expression(だけでなく) / 子どもたち だ だけでなく @word-not-needed(だ)
    adding-a-point.5:
      say: S 彼女=she は=TOPIC | C2 同僚=colleague | V2 [ である=be:である ] | L2 だけでなく=only+not@not-only-with(だけでなく,も) 、 | C 一番=most 親しい=close-adj 友達=friend | V で=be も=also あります=be+PART 。
      also: C2 V2 L2 、 S C V
    one-or-none.1:
      say: O カンファレンス=conference は=TOPIC | V2 延期する=postpone | L2 か=or:〜か@either-or-with(か) 、 | M オンラインで=online | V 開催する=hold-event こと=NOMINALIZER が=SUBJECT できます=can 。
      also: カンファレンスはオンラインで開催するか、延期することができます
      not: 延期する か > か 延期する @linker-last / 延期して か @plain-verb-with(か) / 延期する だ か @word-not-needed(だ)
    one-or-none.2:
      say: E [ 私=i に=to は=TOPIC ] | V2 口論する=argue:口論する>argument-quarrel | S 時間=time も=neither:〜も@neither-nor-with(も〜も〜ない) 気力=energy:気力 も=nor | V ありません=exist+not>have 。
      clauses: 2=in-S
      also:
        - V2 S E V
        - 私には口論する気力も時間もありません
        - 私は口論する時間も気力もありません
        - 私は口論する気力も時間もありません
      not: 時間 も 気力 も > も 時間 も 気力 @word-after-noun(も) / 時間 も 気力 を / 時間 か 気力 も @fixed-pair(も,も)
    one-or-none.3:
      say: O 申請書=application は=TOPIC 、 | M オンライン=online か=or:〜か@either-or-with(か) 窓口=in-person:窓口で で=by:〜で | V 提出できます=submit+can 。
      also:
        - M O V
        - 申請書は、窓口かオンラインで提出できます
        - 窓口かオンラインで、申請書は提出できます
    one-or-none.4:
      say: S 販売店=seller も=neither:〜も@neither-nor-with(も〜も〜ない) | Sb メーカー=manufacturer も=nor 、 | O [ 私=i の=POSSESSIVE ] 苦情=complaint に=to | V 答えませんでした=answer+not 。
      also: ((S Sb) O) V
      not: メーカー も > メーカー を / メーカー か @fixed-pair(も,も) / も メーカー @word-after-noun(も)
    one-or-none.5:
      say: S2 この=this 体温計=thermometer が=SUBJECT | V2 壊れている=faulty:壊れている+be | L2 か=either:〜か@either-or-with(か) 、 | S3 高い=high 熱=fever が=SUBJECT | V3 ある=exist>have | L3 か=or:〜か 、 | C [ どちらか=either ] | V だ=be:だ | X [ ね=SOFTENER ] 。
      clauses: 2=S 3=beside-2
      also:
        - S3 V3 L3 、 S2 V2 L2 、 C V X
        - この体温計が壊れているか、熱が高いか、どちらかだね
        - 熱が高いか、この体温計が壊れているか、どちらかだね
    story.1:
      say: P トム=tom の=POSSESSIVE 新しい=new デザート=dessert に=in:〜に は=TOPIC 、 | S 桃=peach だけでなく=only+not | Sb オリーブ=olive も=also | V 入っています=contain:入っている 。
    story.2:
      say: S ミア=mia も=neither:〜も | Sb レオ=leo も=nor 、 | O ひとさじ=spoonful しか=only:〜しか | V 食べられません=eat+can+not 。
    story.3:
      say: X 正直に言って=frankly 、 | O2 レシピ=recipe を=OBJECT | V2 変える=change | L2 か=or:〜か 、 | O もっと=more 勇敢な=brave 友達=friend を=OBJECT | V 見つける=find しかない=must:〜しかない | Xb よ=EMPHASIS 。
    story.4:
      say: V2 少々=slightly むっとした=offended | S トム=tom は=TOPIC 、 | O3 酢=vinegar を=OBJECT 少し=a-little>some | V3 加えて=add+CONVERB 、 | O デザート=dessert を=OBJECT | C サラダ=salad として=as | V 出します=serve 。
      clauses: 2=in-S
    story.5:
      say: S 友人たち=friend:友人+PLURAL は=TOPIC | O2 全部=everything | V2 食べて=eat+CONVERB 、 | O トム=tom>he を=OBJECT | C 天才=genius と=QUOTATIVE | V 呼びます=call-name 。
  questions:
    - トムは料理に何を加えますか。 | 酢。 | はちみつ。 | クリーム。
    - ミアとレオはサラダをどう思いますか。 | とてもおいしい。 | 酸っぱすぎる。 | 甘すぎる。

adding-detail:
  title: くわしく述べる
  patterns:
    owner-or-place:
      name: 持ち主や場所を説明する
      shape:
        - S+が … V S+は …
        - S+は … V C です
      notes: relative-before-noun form-needed(ATTRIBUTIVE)
      forms:
        - 同僚の娘がチェロを弾く → 娘がチェロを弾く同僚
        - コテージで夏を過ごした → 夏を過ごしたコテージ
    extra-information:
      name: ついでに情報を添える
      shape:
        - … V S+は … V
        - … である S+が … V
      notes: extra-information relative-before-noun
      forms:
        - エンジニアだ → エンジニアである隣人
        - インドで買いました → インドで買ったこの布
  sentences:
    owner-or-place.1:
      say: E [ 私=i に=to は=TOPIC ] 、 | S2 娘さん=daughter が=SUBJECT | O2 チェロ=cello を=OBJECT | V2 弾く=play-music@relative-by-verb-form(弾く) | S 同僚=colleague が=SUBJECT | V います=exist:いる>have 。
      clauses: 2=in-S
      also:
        - S2 O2 V2 S E V
        - 私は娘さんがチェロを弾く同僚がいます
      not: 弾く > 弾きます / 弾き @relative-by-verb-form(弾く) / 弾く な @word-not-needed(な)
    owner-or-place.2:
      say: S ここ=here>this は=TOPIC 、 | S2 [ 私たち=we が=SUBJECT ] | O2 最初の=first 夏=summer を=OBJECT | M2 一緒に=together | V2 過ごした=spend-time@relative-by-verb-form(過ごした) | C コテージ=cottage | V です=be 。
      clauses: 2=in-C
      also:
        - S (S2 O2 M2) V2 C V
        - 私たちが最初の夏を一緒に過ごしたコテージはここです
        - ここが最初の夏を一緒に過ごしたコテージです
        - ここが一緒に最初の夏を過ごしたコテージです
        - 私たちが一緒に最初の夏を過ごしたコテージはここです
    owner-or-place.3:
      say: S2 便=flight が=SUBJECT | V2 欠航になった=cancel:欠航になる@relative-by-verb-form(なった) | S 乗客=passenger は=TOPIC 、 | O 補償金=compensation を=OBJECT | V 受け取れます=receive+can 。
      clauses: 2=in-S
      also:
        - O S2 V2 S V
        - 欠航になった便の乗客は、補償金を受け取れます
      not: 欠航になった > 欠航になりました @relative-by-verb-form(なった) / 欠航になった の @word-not-needed(の) / 欠航になった 誰の @word-not-needed(誰の)
    owner-or-place.4:
      say: O2 スクーター=scooter を=OBJECT | V2 借りられる=rent-verb+can@relative-by-verb-form(借りられる) | O 場所=place を=OBJECT | V 知っています=know | X か=QUESTION 。
      clauses: 2=in-O
      not: 借りられる > 借りられます @relative-by-verb-form(借りられる) / 借りられる どこ @word-not-needed(どこ) / 借りられる な @word-not-needed(な)
    owner-or-place.5:
      say: S レオ=leo は=TOPIC 、 | S2 最初の=first 小説=novel が=SUBJECT | C2 ベストセラー=bestseller に=to | V2 なった=become@relative-by-verb-form(なった) | O 作家=writer>author を=OBJECT | V 取材しました=interview-verb 。
      clauses: 2=in-O
      also: S2 C2 V2 O S V
    extra-information.1:
      say: C2 退職した=retired エンジニア=engineer | V2 である=be:である@extra-information | S 隣人=neighbor:隣人 が=SUBJECT 、 | O 望遠鏡=telescope を=OBJECT | V 修理して=repair くれました=APPLICATIVE 。
      clauses: 2=in-S
      also: O 、 C2 V2 S V
      not: である > だ / です / であって @relative-by-verb-form(である)
    extra-information.2:
      say: T2 何十年=decade+PLURAL も=EMPHASIS | C2 空き家=empty+house | V2 だった=be:だ+PAST@extra-information | S 古い=old 製粉所=mill は=TOPIC 、 | T 今では=now | C 博物館=museum | V です=be 。
      clauses: 2=in-S
      also: T 、 T2 C2 V2 S C V
      not: だった > でした / かった @relative-by-verb-form(だった) / だった な @word-not-needed(な)
    extra-information.3:
      say: T2 めったに=seldom | O2 人=person>anyone を=OBJECT | V2 褒めない=praise+not@extra-information | S ノバクさん=ms-novak が=SUBJECT 、 | O 私=i の=POSSESSIVE スケッチ=sketch を=OBJECT | C 傑作=masterpiece [ だ=be:だ ] と=QUOTATIVE | V 言いました=say>call-name 。
      clauses: 2=in-S
      also: ((T2 O2)-V2-S O) C V
      not: 褒めない > 褒める @negative-concord(めったに) / 褒めません / 褒めなく @relative-by-verb-form(褒めない)
    extra-information.4:
      say: S2 [ 私=i が=SUBJECT ] | P2 インド=india で=in:〜で | V2 買った=buy@extra-information | S この=this 布=fabric は=TOPIC 、 | M 手=hand で=by:〜で | V 染められました=dye+PASSIVE 。
      clauses: 2=in-S
      also:
        - P2 S2 V2 S M V
        - この、私がインドで買った布は、手で染められました
    extra-information.5:
      say: S レオ=leo は=TOPIC 、 | T2 かつて=once-formerly | O2 ジャーナリズム=journalism を=OBJECT | V2 学んだ=learn>study@extra-information | P カイロ=cairo に=to | T よく=often | V 戻ります=return 。
      clauses: 2=in-P
      also: (S (T2 O2)-V2-P T) V
    story.1:
      say: O2 古い=old 本=book を=OBJECT | V2 こよなく愛する=adore | S ミア=mia は=TOPIC 、 | P 市場=market で=at 、 | Pb ある=INDEFINITE 一冊=one+CLASSIFIER の=of 中=in に=at:〜に | O 写真=photo を=OBJECT | V 見つけます=find 。
      clauses: 2=in-S
    story.2:
      say: S3 シルバさん=mr-silva が=SUBJECT | V3 住んでいる=live | P2 家=house の=of 玄関先=porch に=on:〜に | V2 立つ=stand>on | S 若い=young 女の人=woman が=SUBJECT | V 写っています=show:写る 。
      clauses: 2=in-S 3=in-P2
    story.3:
      say: S2 ミア=mia が=SUBJECT | O2 写真=photo を=OBJECT | V2 持っていく=take-somewhere>bring | L2 と=when-link:と 、 | S シルバさん=mr-silva は=TOPIC | M 黙って=silently>silence | O それ=it を=OBJECT | V 見つめます=gaze 。
    story.4:
      say: S2 これ=this:これ は=TOPIC | C2 妻=wife | V2 で=be+CONVERB 、 | O 妻=wife>whose-link の=POSSESSIVE お気に入りの=favorite 本=book は=TOPIC 、 | T 四十年前=forty+year+ago に=at:〜に | S 私=i が=SUBJECT | R 誰か=someone に=to | V 貸した=lend んです=EMPHASIS 。
    story.5:
      say: T 次の=next 朝=morning 、 | S シルバさん=mr-silva>he は=TOPIC | P 玄関先=porch で=on:〜で 、 | S2 ミア=mia の=POSSESSIVE メモ=note が=SUBJECT | V2 添えられた=add:添える+PASSIVE>with | O その=that 本=book を=OBJECT | V 見つけます=find 。
      clauses: 2=in-O
  questions:
    - その本はなぜ家からなくなったのですか。 | シルバさんが人に貸したから。 | 奥さんが売ったから。 | 泥棒に盗まれたから。
    - 次の朝、シルバさんは何を見つけますか。 | 奥さんのお気に入りの本。 | もう一枚の写真。 | 古い手紙。

decisions:
  title: 決断
  patterns:
    action-left-out:
      name: 代わりにする・しないでする
      shape:
        - … V 代わりに 、 … V
        - … V+ずに … V
      notes: instead-with(代わりに) without-doing-with(ずに)
      forms:
        - 買う → 買う代わりに
        - 読む → 読まずに
        - する → せずに
    preferring-an-action:
      name: どちらをしたいかを言う
      shape:
        - … V より 、 … V ほうが いい です
        - … V くらいなら 、 … V ほうが まし です
      notes: preference-with(ほうがいい) than-with(より)
  sentences:
    action-left-out.1:
      say: S [ 私=i は=TOPIC ] | O2 新しい=new ノートパソコン=laptop を=OBJECT | V2 買う=buy | L2 代わりに=instead-of@instead-with(代わりに) 、 | O 古い=old の=NOMINALIZER を=OBJECT | V 修理しました=repair 。
      also:
        - O2 V2 L2 、 (S O) V
        - 私は新しいのを買う代わりに、古いノートパソコンを修理しました
        - 新しいのを買う代わりに、私は古いノートパソコンを修理しました
      not: 買う 代わりに > 買う の 代わりに @word-not-needed(の) / 買います 代わりに @plain-verb-with(代わりに) / 代わりに 買う @linker-last
    action-left-out.2:
      say: S 彼=he は=TOPIC | R2 弁護士=lawyer に=to | V2 相談せずに=consult+without@without-doing-with(ずに) 、 | O 賃貸契約書=lease に=to | V 署名しました=sign 。
      also: (S R2-V2 O) V
      not: 相談せずに > 相談しずに / 相談するずに / 相談しないに @form-of-word(相談する,相談せずに)
    action-left-out.3:
      say: S [ 私たち=we は=TOPIC ] | O2 お互い=each-other [ を=OBJECT ] | V2 責める=blame | L2 のではなく=instead-of:〜のではなく@instead-with(のではなく) 、 | V 協力する=cooperate べき=should です=POLITE 。
      also: O2 V2 L2 、 S V
    action-left-out.4:
      say: O2 字幕=subtitle [ を=OBJECT ] | V2 読まずに=read+without@without-doing-with(ずに) 、 | S この=this 映画=movie [ が=SUBJECT ] | V わかる=understand ？
      also: S O2 V2 V
      not: 読まずに > 読みずに / 読むずに / 読まないに @form-of-word(読む,読まずに)
    action-left-out.5:
      say: S 彼ら=they は=TOPIC | O2 ピアノ=piano を=OBJECT | V2 売る=sell | L2 代わりに=instead-of@instead-with(代わりに) 、 | R 学校=school に=to | V 寄付しました=donate 。
      also:
        - O2 V2 L2 、 (S R) V
        - (S V2-L2) (O2 R) V
        - O2 S V2 L2 、 R V
    preferring-an-action.1:
      say: A [ 私=i は=TOPIC ] | P2 混んでいる=crowded バス=bus に=on:〜に | V2 乗る=take-transport | L2 より=than 、 | V3 歩く=walk | L3 ほうが=more:のほうが@preference-with(ほうがいい) | C いい=good>prefer | V [ です=be>prefer ] 。
      clauses: 3=S
      also:
        - (A P2-V2-L2 V3-L3) C V
        - 混んでいるバスに乗るよりは、歩くほうがいいです
      not: 乗る より > より 乗る @linker-last / 乗って より @plain-verb-with(より) / 乗る まで @than-with(より)
    preferring-an-action.2:
      say: O2 玉ねぎ=onion を=OBJECT | V2 刻む=chop | L2 の=NOMINALIZER と=and:〜と>or 、 | O3 じゃがいも=potato の=of 皮=peel+PART を=OBJECT | V3 むく=peel | L3 の=NOMINALIZER と=and:〜と 、 | S どっち=which:どっち>prefer が=SUBJECT | C いい=good>prefer@preference-with(どっちがいい) ？
      also:
        - 玉ねぎを刻むのと、じゃがいもの皮をむくの、どっちがいい
        - じゃがいもの皮をむくのと、玉ねぎを刻むのと、どっちがいい
        - じゃがいもの皮をむくのと、玉ねぎを刻むの、どっちがいい
    preferring-an-action.3:
      say: S 多く=many:多く の=LINKER 社員=employee は=TOPIC 、 | T2 毎日=every+day | V2 通勤する=commute | L2 より=than@than-with(より) | P3 家=home で=at | V3 働く=work | L3 ほう=side:ほう>prefer を=OBJECT | V 好みます=prefer@preference-with(ほうを好む) 。
      clauses: 3=O
      also:
        - (S T2-V2-L2 P3-V3-L3) V
        - 社員の多くは、毎日通勤するより家で働くほうを好みます
        - 社員の多くは、家で働くほうを毎日通勤するより好みます
        - 毎日通勤するより、社員の多くは家で働くほうを好みます
      not: 働く > 働きます / 働いて @plain-verb-with(ほう) / 働く な @word-not-needed(な)
    preferring-an-action.4:
      say: O2 クライアント=client を=OBJECT | V2 欺く=deceive | L2 くらいなら=than:〜くらいなら@preference-with(くらいなら) 、 | O3 お金=money を=OBJECT | V3 失う=lose:失う | L3 ほうが=more:のほうが | C まし=good:まし>prefer | V です=be>prefer 。
      clauses: 3=S
    preferring-an-action.5:
      say: A サラ=sara は=TOPIC | V2 文句を言う=complain | L2 より=than 、 | O3 問題=problem を=OBJECT | V3 解決する=solve | L3 ほうが=more:のほうが@preference-with(ほうが好き) | C 好き=like>prefer | V です=be>prefer 。
      clauses: 3=S
      also:
        - (A V2-L2 O3-V3-L3) C V
        - サラは問題の文句を言うより、解決するほうが好きです
        - サラは文句を言うのより、問題を解決するほうが好きです
      not: 解決する ほうが > 解決する の ほうが @word-not-needed(の) / 解決して ほうが @plain-verb-with(ほうが) / ほうが 解決する @linker-last
    story.1:
      say: S カナダ=canada の=of 一流の=prestigious 病院=hospital が=SUBJECT 、 | R サラ=sara に=to | O 高給の=well-paid 院長=director:院長 の=of 職=job:職 を=OBJECT | V 打診します=offer:打診する 。
    story.2:
      say: S サラ=sara>she は=TOPIC | V2 お祝いをする=celebrate:お祝いをする | L2 代わりに=instead-of 、 | O3 一言=word:一言 も=even:〜も | V3 言わずに=say+without | O テラス=terrace を=OBJECT | V 掃きます=sweep 。
    story.3:
      say: X 正直に言って=frankly 、 | T2 一日中=all+day | P2 会議=meeting で=in:〜で | V2 座っている=sit | L2 より=than 、 | O3 患者さん=patient を=OBJECT | V3 治療する=treat-medically | L3 ほうが=more:のほうが | C いい=good>prefer 。
      clauses: 3=S
    story.4:
      say: L じゃあ=then:じゃあ 、 | S2 君=you:君 が=SUBJECT | C2 幸せ=happy | V2 で=be いられる=stay:いる+can | P この=this 町=town に=in:〜に | V いよう=stay:いる+VOLITIONAL 。
      clauses: 2=in-P
    story.5:
      say: S2 サラ=sara は=TOPIC | V2 ほっとし=relieved+CONVERB 、 | S オマル=omar は=TOPIC 、 | X3 どのみち=anyway | O3 パスポート=passport を=OBJECT | V3 なくして=lose しまった=PERFECTIVE | L3 と=QUOTATIVE>that-clause | V 白状します=confess 。
      clauses: 3=O
  questions:
    - サラはなぜその仕事を望まないのですか。 | 患者を治療するほうがいいから。 | 給料が安いから。 | カナダは寒すぎるから。
    - オマルは何を白状しますか。 | パスポートをなくしたこと。 | チケットを買ったこと。 | 飛行機が怖いこと。

in-a-meeting:
  title: 会議で
  patterns:
    said-or-believed:
      name: 言われていること・考えられていること
      shape:
        - … V と 言われています
        - … V と 考えられています
      notes: hearsay-with(と言われている) quotative-after-quote(と)
      forms:
        - 言う → 言われている
        - 考える → 考えられている
        - 予想する → 予想されている
    recommending-and-insisting:
      name: 勧める・強く求める
      shape:
        - … V こと を お勧めします
        - S+は R+に … V よう 求めます
      notes: advice-with(ことを勧める) ask-someone-with(よう) plain-verb-with(こと)
  sentences:
    said-or-believed.1:
      say: S 新しい=new 所長=director は=TOPIC | C2 とても=very 要求が厳しい=demanding | L2 と=QUOTATIVE | V 言われています=say+PASSIVE@hearsay-with(と言われている) 。
      clauses: 2=C
      not: と > だ と @word-not-needed(だ) / を / に @that-clause-with(と)
    said-or-believed.2:
      say: S2 当社=our+company の=POSSESSIVE 利益=profit は=TOPIC | T2 来年=next+year 、 | M2 大幅に=significantly | V2 増える=grow>rise | L2 と=QUOTATIVE | V 予想されています=expect+PASSIVE@hearsay-with(と予想されている) 。
      clauses: 2=C
      also:
        - (S2 T2) M2 V2 L2 V
        - 来年の当社利益は大幅に増えると予想されています
      not: 増える > 増えて / 増え @plain-verb-with(と) / 増える だ @word-not-needed(だ)
    said-or-believed.3:
      say: S2 欠陥のある=faulty ケーブル=cable が=SUBJECT | O2 火災=fire-blaze を=OBJECT | V2 引き起こした=cause | L2 と=QUOTATIVE>that-clause | V 考えられています=think:考える+PASSIVE>believe@hearsay-with(と考えられている) 。
      clauses: 2=C
      also: O2 S2 V2 L2 V
    said-or-believed.4:
      say: S2 二つ=two+CLASSIFIER の=LINKER 企業=corporation は=TOPIC | O2 合併=merger を=OBJECT | V2 計画している=plan-verb | L2 と=QUOTATIVE | V 報じられています=report-verb+PASSIVE@hearsay-with(と報じられている) 。
      clauses: 2=C
      also:
        - O2 S2 V2 L2 V
        - 企業二つは合併を計画していると報じられています
      not: 計画している と > 計画している @word-needed(と) / と 計画している @quotative-after-quote(と) / 計画している だ と @word-not-needed(だ)
    said-or-believed.5:
      say: S2 [ その=that ] プロジェクト=project に=for:〜に は=TOPIC | T2 十年=decade | V2 かかる=take-time | L2 と=QUOTATIVE>that-clause | V 見積もられています=estimate+PASSIVE@hearsay-with(と見積もられている) 。
      clauses: 2=C
      also:
        - T2 S2 V2 L2 V
        - そのプロジェクトは十年かかると見積もられています
        - そのプロジェクトに十年かかると見積もられています
        - そのプロジェクトに十年はかかると見積もられています
    recommending-and-insisting.1:
      say: O2 データ=data の=of バックアップ=backup を=OBJECT | V2 取る=take>make | L2 こと=NOMINALIZER>that-clause を=OBJECT | V お勧めします=recommend+HUMBLE@advice-with(ことをお勧めします) 。
      clauses: 2=O
      also: データのバックアップをお勧めします
      not: 取る こと > 取る @word-needed(こと) / 取った こと / 取って こと @plain-verb-with(こと)
    recommending-and-insisting.2:
      say: S ノバクさん=ms-novak は=TOPIC | R 社員=employee 全員=all:全員>every に=to 、 | V2 時間を守る=punctual+be | L2 よう=so-that:〜ように>that-clause@ask-someone-with(よう) | V 強く求めています=insist 。
      clauses: 2=O
      also:
        - (S R V2-L2) V
        - ノバクさんは社員に、全員時間を守るよう強く求めています
      not: 時間を守る > 時間を守った / 時間を守って / 時間を守れ @plain-verb-with(よう)
    recommending-and-insisting.3:
      say: S [ 私=i は=TOPIC ] | O2 広告=advertising キャンペーン=campaign を=OBJECT | T2 春=spring まで=until | V2 延期する=postpone | L2 こと=NOMINALIZER>that-clause@action-as-noun-with(こと) を=OBJECT | V 提案します=suggest 。
      clauses: 2=O
      also:
        - (S (O2 T2)-V2-L2) V
        - 広告キャンペーンは春まで延期することを提案します
    recommending-and-insisting.4:
      say: S 労働者たち=worker+PLURAL は=TOPIC | R 会社=company に=to 、 | O2 賃金=wage を=OBJECT | V2 上げる=raise | L2 よう=so-that:〜ように>that-clause@ask-someone-with(よう) | V 要求しました=demand 。
      clauses: 2=O
      also: (S R O2-V2-L2) V
      not: 上げる > 上げた / 上げて @plain-verb-with(よう) / 上がる @transitive-pair(上がる,上げる)
    recommending-and-insisting.5:
      say: O2 ほかの=other 仕入れ先=supplier を=OBJECT | V2 探した=look-for ほうがいい=should:ほうがいい@advice-with(ほうがいい) | L2 と=QUOTATIVE>that-clause | V 思います=think>recommend | X か=QUESTION 。
      clauses: 2=O
    story.1:
      say: S 裕福な=wealthy 銀行家=banker である=be:である 新しい=new クライアント=client は=TOPIC 、 | S2 待つ=wait の=NOMINALIZER が=SUBJECT | C2 大嫌い=hate:大嫌い だ=be:だ | L2 と=QUOTATIVE | V 言われています=say+PASSIVE 。
      clauses: 2=C
    story.2:
      say: T 明日=tomorrow は=TOPIC | X 必ず=certain:必ず>insist 、 | Tb 九時=nine+oclock ちょうど=precisely に=at:〜に | P ここ=here へ=to:〜へ | V 来て=come>be ください=please:ください 。
    story.3:
      say: S ミア=mia は=TOPIC | T2 二十分=twenty+minute 遅れて=late>late-adv | V2 着き=arrive+CONVERB 、 | M おそるおそる=nervously | P 誰もいない=empty:誰もいない 会議室=conference-room に=into:〜に | V 入ります=enter 。
    story.4:
      say: M 私=i のせいで=because-of 、 | O クライアント=client を=OBJECT | V 失って=lose:失う しまった=PERFECTIVE んでしょう=PRESUMPTIVE | X か=QUESTION 。
    story.5:
      say: S2 先方=he:先方 は=TOPIC | C2 十時=ten+oclock の=of 予定=plan:予定>expect | V2 です=be>expect | L2 が=but:〜が 、 | O3 あなた=you を=OBJECT | M3 よく=well:よく | V3 知っている=know | L3 ので=because 、 | O 九時=nine+oclock と=QUOTATIVE | V 言った=say んです=EMPHASIS 。
  questions:
    - ミアはどのくらい遅れますか。 | 二十分。 | 五分。 | 一時間。
    - クライアントはなぜいないのですか。 | 会議の開始はもっとあとだから。 | もう帰ってしまったから。 | 電車に乗り遅れたから。

two-sides:
  title: 二つの面
  patterns:
    contrasting-facts:
      name: 二つの事実を対比する
      shape:
        - S+が … V のに対して 、 S+は … V
        - … V 一方 、 S+は … V
      notes: whereas-with(のに対して) whereas-with(一方)
      forms:
        - 増えている → 増えているのに対して
        - 好きだ → 好きなのに対して
    despite-obstacles:
      name: 障害があっても変わらないこと
      shape:
        - M+にもかかわらず 、 S+は … V
        - たとえ … V+ても 、 … V
      notes: despite-with(にもかかわらず) even-if-with(ても)
      forms:
        - 思える → 思えても
        - くれない → くれなくても
  sentences:
    contrasting-facts.1:
      say: S2 オマル=omar は=TOPIC | C2 楽観主義者=optimist | V2 な=be:だ | L2 のに対して=whereas@whereas-with(のに対して) 、 | S 奥さん=wife:奥さん は=CONTRAST | C 悲観主義者=pessimist | V です=be 。
      also:
        - 奥さんは悲観主義者なのに対して、オマルは楽観主義者です
        - オマルは楽観主義者なのに対して、奥さんは悲観主義者だ
        - オマルは楽観主義者で、奥さんは悲観主義者です
        - 奥さんは悲観主義者で、オマルは楽観主義者です
      not: な のに対して > だ のに対して / で のに対して @form-of-word(だ,な) / のに対して @word-needed(な)
    contrasting-facts.2:
      say: A2 私=i は=TOPIC | S2 現代の=contemporary 建築=architecture が=SUBJECT | C2 好き=like な=be:だ | L2 のに対して=whereas@whereas-with(のに対して) 、 | A 兄=older-brother は=TOPIC | S 中世の=medieval 城=castle のほうが=more:のほうが | C 好き=like>prefer | V です=be>prefer 。
      also: 兄は中世の城のほうが好きなのに対して、私は現代の建築が好きです
    contrasting-facts.3:
      say: S2 都市の=urban 人口=population が=SUBJECT | V2 増えている=grow | L2 一方=whereas:一方@whereas-with(一方) [ で=PARTICLE ] 、 | S 農村の=rural 人口=population は=CONTRAST | V 減っています=shrink 。
      also: 都市の人口は増えている一方で、農村の人口が減っています
      not: 増えている > 増やしている @transitive-pair(増える,増やす) / 増えている の @word-not-needed(の) / 増えている な @word-not-needed(な)
    contrasting-facts.4:
      say: S2 君=you:君 の=POSSESSIVE 給料=salary は=TOPIC | C2 一定=fixed | V2 だ=be:だ>have | L2 けど=but:〜けど>whereas@whereas-with(けど) 、 | S 僕=i:僕 の=POSSESSIVE 収入=income は=CONTRAST | T 毎月=every+month | V 変わる=change-intransitive [ んだ=EMPHASIS ] 。
      also:
        - S2 C2 V2 L2 、 T S V
        - 僕の収入は毎月変わるけど、君の給料は一定だ
        - 僕の収入は毎月変わるんだけど、君の給料は一定だ
    contrasting-facts.5:
      say: S2 フクロウ=owl は=TOPIC | T2 たいてい=usually | T2b 夜=night [ に=at:〜に ] | V2 狩りをする=hunt | L2 のに対して=whereas@whereas-with(のに対して) 、 | S ワシ=eagle は=CONTRAST | T 昼間=daytime [ に=at:〜に ] | V 狩りをします=hunt 。
      also:
        - T2 S2 T2b V2 L2 、 S T V
        - ワシは昼間に狩りをするのに対して、フクロウはたいてい夜に狩りをします
        - S2 T2b T2 V2 L2 、 S T V
        - フクロウはたいてい夜に狩りをして、ワシは昼間に狩りをします
      not: 狩りをする のに対して > 狩りをする に対して @word-needed(の) / 狩りをして のに対して @plain-verb-with(のに対して) / 狩りをする な のに対して @word-not-needed(な)
    despite-obstacles.1:
      say: M 激しい=heavy-intense 雨=rain にもかかわらず=despite@despite-with(にもかかわらず) 、 | S 彼女=she は=TOPIC | O 初めて=first-time>first の=LINKER マラソン=marathon を=OBJECT | V 完走しました=finish:完走する 。
      also:
        - (M S O) V
        - 激しい雨にもかかわらず、彼女は初めてマラソンを完走しました
        - 激しい雨にもかかわらず、彼女はマラソンを初めて完走しました
        - 彼女は激しい雨にもかかわらず、初めてマラソンを完走しました
        - 彼女は激しい雨にもかかわらず、マラソンを初めて完走しました
      not: 雨 にもかかわらず > 雨 だ にもかかわらず @word-not-needed(だ) / 雨 の にもかかわらず @word-not-needed(の) / 雨 をかかわらず @fixed-expression(にもかかわらず)
    despite-obstacles.2:
      say: L2 [ たとえ=even-if ] | S2 誰も=nobody | O2 小説=novel を=OBJECT | V2 出版して=publish くれなくても=APPLICATIVE+not+even-if@even-if-with(ても) 、 | S [ 私=i は=TOPIC ] | V 書き=write 続けます=continue 。
      also:
        - (S L2-(S2 O2)-V2) V
        - L2 S2 V2 、 S O2 V
        - S 、 L2 S2 V2 、 O2 V
        - たとえ誰も出版してくれなくても、小説は書き続けます
      not: くれなくても > くれないても / くれないも / くれませんても @form-of-word(くれない,くれなくても)
    despite-obstacles.3:
      say: M ささやかな=modest-small 年金=pension [ 暮らし{ぐらし}=life:暮らし ] にもかかわらず=despite@despite-with(にもかかわらず) 、 | S 彼=he は=TOPIC | T いつも=always | O 近所の人=neighbor を=OBJECT | Mb 気前よく=generously | V 助けます=help:助ける 。
      also:
        - M 、 (S T O Mb) V
        - S M 、 (T O Mb) V
    despite-obstacles.4:
      say: L2 [ たとえ=even-if ] | C2 ばかばかしく=absurd | V2 思えても=seem:思える+even-if@even-if-with(ても) 、 | O 規則=rule に=to [ は=TOPIC ] | V 従わなければ=obey+not+if いけない=must:〜なければいけない | X [ よ=EMPHASIS ] 。
      also:
        - O 、 L2 C2 V2 V X
        - O V X 、 L2 C2 V2
        - 規則は、たとえばかばかしく思えても、従わなければいけないよ
        - たとえばかばかしく思えても、規則は従わなければいけないよ
      not: 思えても > 思えたら / 思えれば @fixed-pair(たとえ,ても) / 思えるても @form-of-word(思える,思えても)
    despite-obstacles.5:
      say: M いくつか=several の=LINKER 挫折=setback にもかかわらず=despite@despite-with(にもかかわらず) 、 | S [ 私たち=we は=TOPIC ] | T 今でも=still:今でも | Mb 結果=outcome について=about | C 楽観的=optimistic | V です=be 。
      also:
        - M 、 (S T Mb) C V
        - S M 、 (T Mb) C V
        - いくつかの挫折にもかかわらず、結果については今でも楽観的です
        - いくつかの挫折にもかかわらず、今でも結果については楽観的です
    story.1:
      say: S2 ニーナ=nina が=SUBJECT | O2 星=star を=OBJECT | V2 見たがっている=watch+want | L2 のに対して=whereas 、 | S レオ=leo は=TOPIC | P 暖炉=fireplace の=of そば=next-to に=at:〜に | V いたがっています=stay:いる+want 。
    story.2:
      say: L2 たとえ=even-if | C2 一人=alone | V2 でも=be+even-if 、 | S 私=i は=TOPIC | P 丘=hill に=to | V 登る=climb>go | X よ=EMPHASIS 。
    story.3:
      say: M 凍えるような=icy 風=wind にもかかわらず=despite 、 | S レオ=leo は=TOPIC | T2 絶えず=constantly | V2 ぼやきながら=grumble+while | O ニーナ=nina>her の=POSSESSIVE 望遠鏡=telescope を=OBJECT | V 運びます=carry 。
    story.4:
      say: P2 頂上=top で=at | O2 望遠鏡=telescope を=OBJECT | V2 のぞいた=look:のぞく | S レオ=leo>he は=TOPIC 、 | M 驚き=amazement に=in:〜に | V 息をのみます=gasp 。
      clauses: 2=in-S
    story.5:
      say: T 二時間後=two+hour+later 、 | S2 ニーナ=nina が=SUBJECT | M2 しきりに=desperately:しきりに | P2 家=home に=to | V2 帰りたがる=return:帰る+want>go+want | L2 一方=whereas:一方 、 | S レオ=leo は=TOPIC | V 動こう=move+VOLITIONAL>leave としません=try+not>refuse 。
  questions:
    - 丘を登る間、レオは何をしますか。 | 望遠鏡を運びます。 | 歌を歌います。 | 写真を撮ります。
    - 最後に家に帰りたがるのは誰ですか。 | ニーナ。 | レオ。 | 二人とも。
