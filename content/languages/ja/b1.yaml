people-and-things:
  title: 人ともの
  patterns:
    one-who-does:
      name: 何をする人・ものかで説明する
      shape:
        - … V S+は C です
        - … V O+を V
      notes: relative-before-noun form-needed(ATTRIBUTIVE)
      forms:
        - 整備士が修理します → 修理する整備士
        - 人が住んでいます → 住んでいる人
    thing-acted-on:
      name: 誰がどうしたものかで説明する
      shape:
        - S+が V S+は C です
        - S+が V O+を V
      notes: relative-before-noun subject-marker(が)
      forms: トムはパイを焼きました → トムが焼いたパイ
  sentences:
    one-who-does.1:
      say: S [ 私=i は=TOPIC ] | O2 古い=old バイク=motorcycle を=OBJECT | V2 修理する=repair@relative-by-verb-form(修理する) | O 整備士=mechanic を=OBJECT | V 知っています=know-person 。
      clauses: 2=in-O
      also:
        - O2 V2 O S V
        - 古いバイクを修理する整備士は知っています
      not: 修理する > 修理します @relative-by-verb-form(修理する) / 修理する の @word-not-needed(の) / 修理する な @word-not-needed(な)
    one-who-does.2:
      say: P2 上の階=upstairs に=at:〜に | V2 住んでいる=live@relative-by-verb-form(住んでいる) | S 女の人=woman は=TOPIC | C 建築家=architect | V です=be 。
      clauses: 2=in-S
      also: 上の階の女の人は建築家です
      not: 住んでいる > 住んでいます @relative-by-verb-form(住んでいる) / 住んでいる の @word-not-needed(の) / 誰 住んでいる @word-not-needed(誰)
    one-who-does.3:
      say: S これ=this:これ は=TOPIC | P2 島=island へ=to:〜へ | V2 行く=go@relative-by-verb-form(行く) | C フェリー=ferry | V です=be | X か=QUESTION 。
      clauses: 2=in-C
      also:
        - 島へ行くフェリーはこれですか
        - これは島へのフェリーですか
        - 島へのフェリーはこれですか
      not: 行く > 行きます / 行って @relative-by-verb-form(行く) / 行く の @word-not-needed(の)
    one-who-does.4:
      say: A [ 私たち=we は=TOPIC ] | O2 二つ=two+CLASSIFIER の=LINKER 言語=language を=OBJECT | M2 流ちょうに=fluently | V2 話せる=speak+can@relative-by-verb-form(話せる) | S ボランティア=volunteer が=SUBJECT | C 必要=necessary>need | V [ なの=be:だ+EMPHASIS>need ] 。
      clauses: 2=in-S
      also:
        - (A (O2 M2)-V2-S) C V
        - 私たち、二つの言語を流ちょうに話せるボランティアが必要なの
        - 私たちは言語を二つ流ちょうに話せるボランティアが必要なの
        - 私たち、流ちょうに二つの言語を話せるボランティアが必要なの
        - 私たち、言語を二つ流ちょうに話せるボランティアが必要なの
        - 私たちは二つ言語を流ちょうに話せるボランティアが必要なの
    one-who-does.5:
      say: S 近所の人=neighbor は=TOPIC 、 | T2 一晩中=all+night | V2 ほえる=bark@relative-by-verb-form(ほえる) | O 子犬=puppy を=OBJECT | V 飼っています=have:飼う 。
      clauses: 2=in-O
      also: T2 V2 O S V
    thing-acted-on.1:
      say: S2 トム=tom が=SUBJECT@subject-marker(が) | V2 焼いた=bake@relative-by-verb-form(焼いた) | S パイ=pie は=TOPIC | C おいしい=delicious | V [ です=be ] 。
      clauses: 2=in-S
      not: が 焼いた > は 焼いた @subject-marker(が) / が 焼きました / が 焼いて @relative-by-verb-form(焼いた)
    thing-acted-on.2:
      say: S2 [ ノバクさん=ms-novak>you が=SUBJECT ] | V2 送って=send くださった=APPLICATIVE+HONORIFIC@relative-by-verb-form(くださった) | S 文書=document が=SUBJECT | V 開けられません=open+can+not 。
      clauses: 2=in-S
      also: ノバクさん、送ってくださった文書が開けられません
    thing-acted-on.3:
      say: S サラ=sara は=TOPIC | S2 オマル=omar が=SUBJECT | V2 くれた=give:くれる@relative-by-verb-form(くれた) | O ネックレス=necklace を=OBJECT | V 身につけています=wear 。
      clauses: 2=in-O
      also: S2 V2 O S V
      not: くれた > くれました / くれて @relative-by-verb-form(くれた) / くれた な @word-not-needed(な)
    thing-acted-on.4:
      say: S2 [ 私たち=we が=SUBJECT ] | V2 雇った=hire@relative-by-verb-form(雇った) | S 会計士=accountant は=TOPIC | M とても=very | V 頼りになります=reliable+be 。
      clauses: 2=in-S
      not: 雇った 会計士 > 会計士 雇った @relative-before-noun / 雇って 会計士 / 雇いた 会計士 @relative-by-verb-form(雇った)
    thing-acted-on.5:
      say: S2 [ レオ=leo>you が=SUBJECT ] | V2 買った=buy@relative-by-verb-form(買った) | S お土産=souvenir [ は=TOPIC ] | P どこ=where [ に=at:〜に | V ある=exist>be | X の=QUESTION+FAMILIAR ] ？
      clauses: 2=in-S
      also:
        - レオが買ったお土産はどこにある
        - P V X 、 S2 V2 S
        - レオ、買ったお土産はどこにあるの
    story.1:
      say: S ミア=mia は=TOPIC 、 | T2 去年=last-previous+year の=of 冬=winter に=at:〜に | V2 編んだ=knit | O 手袋=glove を=OBJECT | V 見つけられません=find+can+not 。
      clauses: 2=in-O
    story.2:
      say: L そこで=so:そこで 、 | O2 何にでも=anything>everything | V2 気づく=notice | R 隣=neighbor:隣の人 の=LINKER シルバさん=mr-silva に=to | V 尋ねます=ask 。
      clauses: 2=in-R
    story.3:
      say: O2 柔らかくて=soft+and 暖かい=warm もの=thing を=OBJECT | V2 盗む=steal | O 泥棒=thief なら=TOPIC | V 知っています=know-person | X よ=EMPHASIS 。
      clauses: 2=in-O
    story.4:
      say: P シルバさん=mr-silva>his の=POSSESSIVE 家=house の=of 地下室=basement で=in:〜で 、 | S ちっちゃい=tiny 子猫=kitten が=SUBJECT 三匹=three+CLASSIFIER 、 | Pb 手袋=glove の=of 上=on で=at | V 寝ています=sleep 。
    story.5:
      say: S ミア=mia は=TOPIC | O2 お母さん=mother 猫=cat を=OBJECT | V2 許して=forgive+CONVERB 、 | O マフラー=scarf も=also | V 持ってきて=bring あげます=APPLICATIVE 。
  questions:
    - 手袋はどこにありますか。 | 地下室。 | 庭。 | ベッドの下。
    - ミアはお母さん猫に何を持ってきてあげますか。 | マフラー。 | 牛乳。 | 枕。

arrangements:
  title: 取り決め
  patterns:
    real-condition:
      name: 条件とその結果を言う
      shape:
        - もし … V+たら 、 … V
        - … V+ば 、 … V
      notes: condition-with(たら) condition-with(ば) clause-before-main
      forms:
        - 降る → 降ったら
        - 合わない → 合わなかったら
        - する → すれば
    exception-or-requirement:
      name: 唯一の例外や条件を言う
      shape:
        - … V+ない 限り 、 … V
        - … さえ V+ば 、 … V
      notes: unless-with(ない限り) as-long-as-with(さえ〜ば)
      forms:
        - 来る → 来ない限り
        - 運転する → 運転さえすれば
  sentences:
    real-condition.1:
      say: L2 [ もし=if ] | T2 明日=tomorrow | S2 雨=rain>rain-verb が=SUBJECT | V2 降ったら=rain-verb+if@condition-with(たら) 、 | O ピクニック=picnic [ は=TOPIC ] | V 中止しよう=cancel+VOLITIONAL 。
      also:
        - ((L2 T2)-S2-V2 O) V
        - L2 S2 T2 V2 、 O V
        - L2 S2 V2 、 (T2 O) V
        - 明日はもし雨が降ったら、ピクニック中止しよう
      not: 降ったら > 降るたら / 降ってら @form-of-word(降る,降ったら) / 降ると @word-for-this-sense(たら,と)
    real-condition.2:
      say: T2 今日=today | V2 登録すれば=register+if@condition-with(ば) 、 | S 割引=discount が=SUBJECT | V 受けられます=get:受ける+can 。
      also: S T2 V2 V
      not: 登録すれば > 登録するば / 登録しれば / 登録しば @form-of-word(登録する,登録すれば)
    real-condition.3:
      say: L2 [ もし=if ] | S2 痛み=pain が=SUBJECT | C2 ひどく=horrible>bad | V2 なったら=become+if@condition-with(たら) 、 | T すぐに=immediately | V 電話して=call ください=please:ください 。
      also: S2 L2 C2 V2 、 T V
      not: なったら > なると @word-for-this-sense(たら,と) / なるたら / なりたら @form-of-word(なる,なったら)
    real-condition.4:
      say: S レオ=leo は=TOPIC 、 | L2 [ もし=if ] | S2 ビザ=visa が=SUBJECT | V2 取れたら=get:取れる+if@condition-with(たら) 、 | P インド=india へ=to:〜へ | V 飛びます=fly 。
      also:
        - (S (L2 S2)-V2 P) V
        - L2 S S2 V2 、 P V
    real-condition.5:
      say: L2 [ もし=if ] | S2 サンダル=sandal が=SUBJECT | V2 合わなかったら=fit+not+if@condition-with(たら) 、 | V 返金して=refund-verb>refund もらえます=get:もらう+can | X か=QUESTION 。
      also: S2 L2 V2 、 V X
    exception-or-requirement.1:
      say: C2 緊急=urgent | V2 じゃない=be:だ+not | L2 限り=as-long-as:〜限り>unless@unless-with(ない限り) 、 | V 電話しない=call+not | X [ よ=EMPHASIS ] 。
      also: V X 、 C2 V2 L2
      not: じゃない 限り > 限り じゃない @linker-last / くない 限り @negation-with(じゃない) / じゃなくて 限り @plain-verb-with(限り)
    exception-or-requirement.2:
      say: M2 慎重に=carefully | V2 運転=drive さえ=only:さえ>as-long-as@as-long-as-with(さえ〜ば) すれば=do+if 、 | O [ 僕=i:僕 の=POSSESSIVE ] ワゴン車=van [ を=OBJECT ] | V 使っても=use>borrow いい=may-allowed | X [ よ=EMPHASIS ] 。
      also:
        - O V X 、 M2 V2
        - 慎重にさえ運転すれば、僕のワゴン車を使ってもいいよ
        - 運転さえ慎重にすれば、僕のワゴン車を使ってもいいよ
        - 慎重に運転すれば、僕のワゴン車を使ってもいいよ
        - O 、 M2 V2 V X
        - 僕のワゴン車を、慎重に運転すれば使ってもいいよ
    exception-or-requirement.3:
      say: S2 予約=reservation [ が=SUBJECT ] | V2 ない=exist+not>have | L2 限り=as-long-as:〜限り>unless@unless-with(ない限り) 、 | S 席=seat>table は=TOPIC | V 取れない=get:取れる+not | X [ よ=EMPHASIS ] 。
      also:
        - S S2 V2 L2 V X
        - S V X 、 S2 V2 L2
        - 予約がない限り、席取れないよ
        - 予約がない限りは、席取れないよ
    exception-or-requirement.4:
      say: C2 清潔=clean | V2 で=be さえ=only:さえ>as-long-as@as-long-as-with(さえ〜ば) あれば=exist+if>be 、 | S どんな=any ホステル=hostel でも=any+PART | C 大丈夫=fine-acceptable | V です=be 。
      also:
        - S 、 C2 V2 C V
        - 清潔であれば、どんなホステルでも大丈夫です
        - どんなホステルでも、清潔であれば大丈夫です
      not: あれば > あると / あって @fixed-pair(さえ,ば) / あるば @form-of-word(ある,あれば)
    exception-or-requirement.5:
      say: S2 嵐=storm が=SUBJECT | V2 来ない=come+not>exist | L2 限り=as-long-as:〜限り>unless@unless-with(ない限り) 、 | S オーケストラ=orchestra は=TOPIC | P 野外で=outdoors | V 演奏します=play-music:演奏する 。
      also:
        - S 、 S2 V2 L2 P V
        - S2 V2 L2 、 P S V
      not: 来ない 限り > 来ません 限り / 来なくて 限り @plain-verb-with(限り) / 限り 来ない @linker-last
    story.1:
      say: T2 土曜日=saturday に=on:〜に | V2 子守をして=babysit くれたら=APPLICATIVE+if 、 | O 晩ご飯=dinner を=OBJECT | V 作って=make>cook あげる=APPLICATIVE | X よ=EMPHASIS 。
    story.2:
      say: S ニーナ=nina は=TOPIC 、 | O2 オマル=omar>his の=POSSESSIVE ひどい=horrible キャベツ=cabbage スープ=soup を=OBJECT | T2 まだ=still | V2 覚えている=remember:覚えている | L2 ので=because 、 | V ためらいます=hesitate 。
    story.3:
      say: S2 君=you:君 が=SUBJECT | V2 手伝って=help くれない=APPLICATIVE+not | L2 限り=as-long-as:〜限り>unless 、 | S サラ=sara と=and:〜と 僕=i:僕 は=TOPIC | P ジャズ=jazz の=of コンサート=concert に=to | V 行けない=go+can+not>miss-event んだ=EMPHASIS 。
    story.4:
      say: V3 料理しない=cook+not | L3 と=QUOTATIVE | V2 約束=promise さえ=only:さえ>as-long-as して=do くれれば=APPLICATIVE+if 、 | V 行く=go>come | X よ=EMPHASIS ！
      clauses: 3=O2
    story.5:
      say: T2 土曜日=saturday 、 | S2 オマル=omar は=TOPIC | O2 ピザ=pizza を=OBJECT | V2 注文し=order+CONVERB 、 | S 娘=daughter は=TOPIC | R ニーナ=nina に=to | M 心から=warmly | V 感謝します=thank 。
  questions:
    - オマルとサラはどこへ行きたがっていますか。 | コンサート。 | 結婚式。 | レストラン。
    - オマルは何を約束しなければなりませんか。 | 料理しないこと。 | 遅刻しないこと。 | 歌わないこと。

what-happened:
  title: 何があったか
  patterns:
    background-and-event:
      name: そのとき何をしていたかを言う
      shape:
        - … V+ていた とき 、 … V+ました
        - … V+ている 間に 、 … V+ました
      notes: background-and-event(ている,た) when-with(とき)
      forms:
        - 渡る → 渡っていたとき
        - 寝る → 寝ている間に
    before-after-doing:
      name: 動作の前後を言う
      shape:
        - … V 前に 、 … V
        - … V+た あとで 、 … V
        - … V+て から 、 … V
      notes: before-with(前に) plain-verb-with(前に) after-with(あとで) after-with(てから)
      forms:
        - 触る → 触る前に
        - する → したあとで
        - 溶ける → 溶けてから
  sentences:
    background-and-event.1:
      say: S2 電話=phone が=SUBJECT | V2 鳴った=ring-verb | L2 とき=when-link 、 | S [ 私=i は=TOPIC ] | O シャツ=shirt に=to | V アイロンをかけて=iron-verb いました=PROGRESSIVE+PAST@background-and-event(ていました,鳴った) 。
      also:
        - S 、 S2 V2 L2 O V
        - S2 V2 L2 、 O S V
        - 電話が鳴ったときは、シャツにアイロンをかけていました
      not: いました > います @tense-matches-time / でした / いるでした @form-of-word(いる,いました)
    background-and-event.2:
      say: S ニーナ=nina は=TOPIC | O2 テニス=tennis を=OBJECT | V2 している=do+PROGRESSIVE>play@background-and-event(している,痛めました) | L2 とき=when-link>while [ に=at:〜に ] 、 | O 手首=wrist を=OBJECT | V 痛めました=hurt-injure 。
      also:
        - (S O2-V2-L2 O) V
        - ニーナはテニスをして、手首を痛めました
        - ニーナはテニスのときに、手首を痛めました
        - テニスをして、ニーナは手首を痛めました
      not: している > して / しています @plain-verb-with(とき) / している の @word-not-needed(の)
    background-and-event.3:
      say: O2 橋=bridge を=OBJECT | V2 渡っていた=cross+PROGRESSIVE@background-and-event(渡っていた,止まった) | L2 とき=when-link 、 | S エンジン=engine が=SUBJECT | V 止まった=stop [ の=EMPHASIS ] 。
      also:
        - S 、 O2 V2 L2 V
        - エンジンが止まったとき、橋を渡っていたの
      notes: left-unsaid
    background-and-event.4:
      say: S2 みんな=everyone が=SUBJECT | V2 寝ている=sleep+PROGRESSIVE@background-and-event(寝ている,入りました) | L2 間に=while 、 | S 泥棒=burglar が=SUBJECT | P 家=house に=into:〜に | V 入りました=enter 。
      also:
        - (S2-V2-L2 S P) V
        - みんな寝ている間に、泥棒が家に入りました
        - みんな寝ている間に、家に泥棒が入りました
      not: 寝ている 間に > 間に 寝ている @linker-last / 寝て 間に @progressive-with(ている) / 寝ている ながら @word-for-this-sense(間に,ながら)
    background-and-event.5:
      say: O2 爆発=explosion [ の=of 音=noise:音 ] を=OBJECT | V2 聞いた=hear:聞く | L2 とき=when-link 、 | O 何=what を=OBJECT | V していました=do+PROGRESSIVE@background-and-event(していました,聞いた) | X か=QUESTION 。
      also: O V X 、 O2 V2 L2
    before-after-doing.1:
      say: O2 傷=wound に=to | V2 触る=touch | L2 前に=before@before-with(前に) 、 | O 手=hand [ を=OBJECT ] | V 洗って=wash+IMPERATIVE 。
      also:
        - O V 、 O2 V2 L2
        - O O2 V2 L2 V
        - 傷を触る前に、手洗って
      not: 触る > 触った / 触って @plain-verb-with(前に) / 触る の @word-not-needed(の)
    before-after-doing.2:
      say: S ミア=mia は=TOPIC | O2 スーツケース=suitcase の=of 荷ほどき=unpack+VERBAL_NOUN を=OBJECT | V2 した=do>unpack | L2 あとで=after@after-with(あとで) 、 | M 少し=a-little>short | O 昼寝=nap を=OBJECT | V しました=do>take 。
      also:
        - (S O2-V2-L2) (M O) V
        - ミアはスーツケースの荷ほどきをしたあとで、少し昼寝しました
        - スーツケースの荷ほどきをしたあとで、ミアは少し昼寝しました
        - ミアはスーツケースを荷ほどきしたあとで、少し昼寝をしました
        - ミアはスーツケースを荷ほどきしたあとで、少し昼寝しました
        - スーツケースを荷ほどきしたあとで、ミアは少し昼寝をしました
        - スーツケースを荷ほどきしたあとで、ミアは少し昼寝しました
        - ミアはスーツケースの荷ほどきをして、少し昼寝をしました
        - スーツケースの荷ほどきをして、ミアは少し昼寝をしました
      not: した > する / して / します @verb-form-before(あとで,PAST)
    before-after-doing.3:
      say: S [ 私=i は=TOPIC ] | M2 釣り=fish-verb に=to | V2 行く=go | L2 前に=before@before-with(前に) 、 | T いつも=always | O 天気予報=forecast を=OBJECT | V 確認します=check 。
      also:
        - (S M2-V2-L2 T O) V
        - 釣りに行く前には、いつも天気予報を確認します
        - 釣りに行く前には、天気予報をいつも確認します
        - いつも釣りに行く前には、天気予報を確認します
        - 天気予報は、釣りに行く前にいつも確認します
        - 釣りに行く前に、天気予報はいつも確認します
    before-after-doing.4:
      say: S2 バター=butter が=SUBJECT | V2 溶けて=melt | L2 から=after:〜てから@after-with(てから) 、 | O ほかの=other 材料=ingredient [ を=OBJECT ] | V 加えて=add+IMPERATIVE 。
      also:
        - O 、 S2 V2 L2 V
        - O V 、 S2 V2 L2
      not: 溶けて から > から 溶けて @linker-last / 溶け から @form-of-word(溶ける,溶けて) / 溶かして から @transitive-pair(溶ける,溶かす)
    before-after-doing.5:
      say: S 彼ら=they は=TOPIC | V2 署名する=sign | L2 前に=before@before-with(前に) 、 | O 契約書=agreement について=about | V 話し合いました=discuss 。
      also: (S V2-L2 O) V
      not: 署名する > 署名した / 署名して / 署名しました @plain-verb-with(前に)
    story.1:
      say: S レオ=leo は=TOPIC | P2 空港=airport で=at | M2 ミア=mia と=with | V2 待っていた=wait+PROGRESSIVE | L2 とき=when-link 、 | O ある=INDEFINITE 問題=problem に=to | V 気づきました=notice 。
    story.2:
      say: P3 家=home を=OBJECT | V3 出る=leave | L3 前に=before 、 | O2 パスポート=passport を=OBJECT | P2 安全な=safe 場所=place に=in:〜に | V2 しまった=put:しまう んだ=EMPHASIS | L2 けど=but:〜けど 、 | C どこ=where | V だった=be:だ+PAST | X@question-particle-last(かな) かな=QUESTION ？
      clauses: 3=under-2
    story.3:
      say: S ミア=mia は=TOPIC | O2 レオ=leo>his の=POSSESSIVE 荷物=luggage を=OBJECT すべて=all | V2 調べた=search-through | L2 あとで=after 、 | V3 ため息をついて=sigh+CONVERB | V 腰を下ろしました=sit-down 。
    story.4:
      say: S2 レオ=leo が=SUBJECT | O2 タクシー=taxi を=OBJECT | V2 呼んでいた=call:呼ぶ+PROGRESSIVE | L2 とき=when-link 、 | S ミア=mia>she が=SUBJECT | M 突然=suddenly | V くすくす笑いました=giggle 。
    story.5:
      say: P もう片方の=other:もう片方の 手=hand に=in:〜に | O 何=what を=OBJECT | V 持っている=hold | X の=QUESTION+FAMILIAR ？
  questions:
    - パスポートはどこにありましたか。 | レオの手の中。 | レオの荷物の中。 | レオの家。
    - ミアが笑ったとき、レオは何をしていましたか。 | タクシーを呼んでいました。 | チケットを買っていました。 | スーツケースを開けていました。

goals:
  title: 目標
  patterns:
    own-purpose:
      name: 何のためにするかを言う
      shape: S+は … V ために 、 … V
      notes: purpose-with(ために) plain-verb-with(ために)
      forms:
        - 減らします → 減らすために
        - 確定します → 確定するには
    purpose-for-others:
      name: 誰かのためを思ってする
      shape:
        - S+が V+られる ように 、 … V
        - S+が V+ない ように 、 … V
      notes: purpose-for-other-with(ように) word-for-this-sense(ように,ために)
      forms:
        - 訳す → 訳せるように
        - 落ちる → 落ちないように
  sentences:
    own-purpose.1:
      say: S トム=tom は=TOPIC | O2 レストラン=restaurant を=OBJECT | V2 始める=start>open | L2 ために=so-that@purpose-with(ために) 、 | O お金=money を=OBJECT | V 貯めています=save-money 。
      also:
        - (S O2-V2-L2 O) V
        - トムはレストランのために、お金を貯めています
      not: 始める > 始めます / 始めて @plain-verb-with(ために) / 始める の @word-not-needed(の)
    own-purpose.2:
      say: S [ 私=i は=TOPIC ] | O2 ストレス=stress を=OBJECT | V2 減らす=reduce | L2 ために=so-that@purpose-with(ために) 、 | O ヨガ=yoga を=OBJECT | V しています=do 。
      also:
        - (S O2-V2-L2 O) V
        - ヨガは、ストレスを減らすためにしています
      not: 減らす ために > ために 減らす @linker-last / 減る ために @transitive-pair(減る,減らす) / 減らして ために @plain-verb-with(ために)
    own-purpose.3:
      say: S ニーナ=nina は=TOPIC | O2 奨学金=scholarship を=OBJECT | V2 もらう=get:もらう | L2 ために=so-that@purpose-with(ために) 、 | M 一生懸命=hard-adv | V 勉強しています=study 。
      also: (S O2-V2-L2 M) V
    own-purpose.4:
      say: S [ 私たち=we は=TOPIC ] | O2 日の出=sunrise を=OBJECT | V2 見る=watch | L2 ために=so-that@purpose-with(ために) 、 | P 丘=hill に=to | V 登った=climb | X [ よ=EMPHASIS ] 。
      also:
        - (S O2-V2-L2 P) V X
        - 私たち、日の出を見るために丘に登ったよ
        - 日の出を見るために、私たち丘に登ったよ
      not: 見る > 見て / 見ます @plain-verb-with(ために) / 見る な @word-not-needed(な)
    own-purpose.5:
      say: O2 支払い=payment を=OBJECT | V2 確定する=confirm | L2 には=so-that:〜には@purpose-with(には) 、 | O 緑の=green ボタン=button を=OBJECT | V 押して=press ください=please:ください 。
    purpose-for-others.1:
      say: S2 [ 私=i が=SUBJECT ] | O2 全部=everything | V2 訳せる=translate+can | L2 ように=so-that:〜ように@purpose-for-other-with(ように) 、 | M ゆっくり=slowly | V 話して=speak ください=please:ください 。
      also: ((S2 O2)-V2-L2 M) V
      not: 訳せる ように > 訳せる ために @word-for-this-sense(ように,ために) / 訳せて ように @plain-verb-with(ように) / ように 訳せる @linker-last
    purpose-for-others.2:
      say: S オマル=omar は=TOPIC 、 | S2 サラ=sara が=SUBJECT | V2 寝られる=sleep+can | L2 ように=so-that:〜ように@purpose-for-other-with(ように) | O カーテン=curtain を=OBJECT | V 閉めました=close 。
      also: (S S2-V2-L2 O) V
      not: 寝られる ように > 寝られる ために @word-for-this-sense(ように,ために) / 寝られた ように / 寝られて ように @plain-verb-with(ように)
    purpose-for-others.3:
      say: V2 落ちない=fall+not | L2 ように=so-that:〜ように@purpose-for-other-with(ように) 、 | S [ 私=i が=SUBJECT ] | O はしご=ladder を=OBJECT | V 押さえます=hold:押さえる 。
      also: (V2-L2 S O) V
      not: 落ちない > 落ちません / 落ちないで / 落ちなくて @plain-verb-with(ように)
    purpose-for-others.4:
      say: S [ 私たち=we は=TOPIC ] | E2 子どもたち=child+PLURAL に=to | V2 聞こえない=hear+not | L2 ように=so-that:〜ように@purpose-for-other-with(ように) 、 | V 小声で話している=whisper [ の=EMPHASIS ] 。
      also:
        - E2 V2 L2 、 S V
        - S V 、 E2 V2 L2
        - 子どもたちには聞こえないように、小声で話しているの
        - 私たち、子どもたちに聞こえないように小声で話しているの
        - 子どもたちに聞こえないように、私たち小声で話しているの
    purpose-for-others.5:
      say: S 彼女=she は=TOPIC 、 | S2 みんな=everyone [ が=SUBJECT ] | V2 わかる=understand | L2 ように=so-that:〜ように@purpose-for-other-with(ように) | O 図=diagram を=OBJECT | V 描きました=draw 。
      also: (S S2-V2-L2 O) V
    story.1:
      say: S トム=tom は=TOPIC | O2 新しい=new レストラン=restaurant の=of 設備=equipment を=OBJECT | V2 買う=buy | L2 ために=so-that 、 | O ワゴン車=van を=OBJECT | V 売ります=sell 。
    story.2:
      say: T 最初の=first 晩=evening 、 | S 近所=neighborhood の=of 電気=electricity が=SUBJECT | V 止まって=stop>exist+not しまいます=PERFECTIVE 。
    story.3:
      say: S2 トム=tom が=SUBJECT | V2 料理できる=cook+can | L2 ように=so-that:〜ように 、 | S シルバさん=mr-silva が=SUBJECT | O ろうそく=candle を=OBJECT | V 持ってきます=bring 。
    story.4:
      say: S 通り=street で=on:〜で ただ一つの=only-adj 明るい=bright 窓=window は=TOPIC 、 | T すぐに=immediately>soon | O 好奇心の強い=curious 人々=people>crowd を=OBJECT | V 引き寄せます=attract 。
    story.5:
      say: T 次の=next 晩=evening 、 | S トム=tom は=TOPIC | M 自分=self で=by:〜で | O 明かり=light-lamp を=OBJECT | V 消します=turn-off 。
  questions:
    - トムは何を売りますか。 | ワゴン車。 | コンロ。 | アパート。
    - 人々をレストランに引き寄せるのは何ですか。 | 窓の明かり。 | 料理のにおい。 | 値段の安さ。

passing-it-on:
  title: 人の話を伝える
  patterns:
    reporting-statements:
      name: 誰かの発言を伝える
      shape: S+は … V と 言いました
      notes: quotative-after-quote(と) reported-tense-stays
      forms:
        - 「くたくたです」 → くたくただと言いました
        - 「辛くない」 → 辛くないって言った
    question-inside:
      name: 文の中に疑問を入れる
      shape:
        - … どこ に V か V
        - … V かどうか V
      notes: indirect-question-with(か) indirect-question-with(かどうか)
      forms:
        - どこにありますか → どこにあるか
        - 届きましたか → 届いたかどうか
  sentences:
    reporting-statements.1:
      say: S サラ=sara は=TOPIC | C2 くたくた=exhausted | V2 だ=be:だ | L2 と=QUOTATIVE>that-clause@reported-tense-stays | V 言いました=say 。
      clauses: 2=O
      also: C2 V2 L2 S V
      not: だ と > だ @word-needed(と) / だ を @that-clause-with(と) / と だ @quotative-after-quote(と)
    reporting-statements.2:
      say: S 大家さん=landlord は=TOPIC | R [ 私=i に=to ] 、 | P2 家賃=rent-noun に=in:〜に [ は=TOPIC ] | S2 電気代=electricity+cost-noun が=SUBJECT | V2 含まれている=include+PASSIVE@reported-tense-stays | L2 と=QUOTATIVE>that-clause | V 言いました=say>tell 。
      clauses: 2=O
      also:
        - (S R (P2 S2)-V2-L2) V
        - 大家さんは私に、電気代は家賃に含まれていると言いました
        - 電気代は家賃に含まれていると大家さんが私に言いました
        - 大家さんが私に、電気代は家賃に含まれていると言いました
        - 大家さんは、電気代は家賃に含まれていると私に言いました
        - 大家さんが、電気代は家賃に含まれていると私に言いました
    reporting-statements.3:
      say: S ニーナ=nina は=TOPIC | S2 ピーナッツ=peanut [ の=of ] アレルギー=allergic が=SUBJECT | V2 ある=exist>be | L2 と=QUOTATIVE>that-clause@that-clause-with(と) | V 言っています=say 。
      clauses: 2=O
      also:
        - S2 V2 L2 S V
        - ニーナはピーナッツのアレルギーだと言っています
        - ピーナッツのアレルギーだとニーナは言っています
      not: ある と > ある だ と @word-not-needed(だ) / ある を @that-clause-with(と) / ある @word-needed(と)
    reporting-statements.4:
      say: S2 ソース=sauce [ は=TOPIC ] | C2 辛くない=spicy+not@reported-tense-stays | L2 って=QUOTATIVE>that-clause@that-clause-with(って) | V 言った=say>tell | X@tag-last [ じゃない=EMPHASIS ] ！
      clauses: 2=O
      also:
        - V X 、 S2 C2 L2
        - C2 L2 V X 、 S2
    reporting-statements.5:
      say: S 航空会社=airline は=TOPIC 、 | S2 [ その=that ] 便=flight が=SUBJECT | V2 遅れる=late:遅れる+be@reported-tense-stays | L2 と=QUOTATIVE>that-clause | V 発表しました=announce 。
      clauses: 2=O
      also:
        - S2 V2 L2 S V
        - その便は遅れると航空会社が発表しました
        - 航空会社が、その便は遅れると発表しました
        - その航空会社は、便が遅れると発表しました
        - 便が遅れるとその航空会社は発表しました
      not: 遅れる と > 遅れる だ と @word-not-needed(だ) / 遅れて と @plain-verb-with(と) / と 遅れる @quotative-after-quote(と)
    question-inside.1:
      say: S2 一番=most 近い=near-adj 薬局=pharmacy が=SUBJECT | P2 どこ=where に=at:〜に | V2 ある=exist>be | L2 か=QUESTION@indirect-question-with(か) | V 知っています=know | X か=QUESTION 。
      clauses: 2=O
      also:
        - P2 S2 V2 L2 V X
        - 一番近い薬局がどこにあるかを知っていますか
        - 一番近い薬局がどこか知っていますか
        - 一番近い薬局がどこかを知っていますか
        - どこに一番近い薬局があるかを知っていますか
      not: ある か > ある @word-needed(か) / ある かどうか @word-for-this-sense(か,かどうか) / ある を @indirect-question-with(か)
    question-inside.2:
      say: S ミア=mia は=TOPIC | S2 配達=delivery が=SUBJECT | C2 無料=free-of-charge | L2 かどうか=whether@indirect-question-with(かどうか) | V 尋ねました=ask 。
      clauses: 2=O
      also:
        - S2 C2 L2 S V
        - ミアが配達は無料かどうか尋ねました
        - 配達は無料かどうかミアが尋ねました
      not: かどうか > どうか @indirect-question-with(かどうか) / な かどうか @word-not-needed(な) / もし @word-for-this-sense(かどうか,もし)
    question-inside.3:
      say: S [ 私=i は=TOPIC ] | S2 保険=insurance が=SUBJECT | M2 いくら=how-much | V2 かかる=cost | L2 か=QUESTION@indirect-question-with(か) | V 思い出せません=remember+can+not 。
      clauses: 2=O
      also:
        - 保険はいくらかかるか思い出せません
        - S2 M2 V2 L2 S V
        - 保険がいくらかかるかは思い出せません
        - 私は、いくら保険がかかるか思い出せません
        - 私は保険がいくらか思い出せません
        - 保険はいくらか思い出せません
    question-inside.4:
      say: S 教授=professor は=TOPIC 、 | M2 なぜ=why | S2 実験=experiment が=SUBJECT | V2 失敗した=fail | L2 [ の=NOMINALIZER ] か=QUESTION@indirect-question-with(か) | V 説明しました=explain 。
      clauses: 2=O
      also:
        - (S (M2 S2)-V2-L2) V
        - 教授が、なぜ実験は失敗したのか説明しました
        - 実験はなぜ失敗したのか、教授が説明しました
        - なぜ実験は失敗したのか、教授が説明しました
    question-inside.5:
      say: S2 [ 私=i の=POSSESSIVE ] 小包=package が=SUBJECT | V2 届いた=arrive:届く | L2 かどうか=whether@indirect-question-with(かどうか) 、 | V 確認して=check いただけます=can:いただける+HUMBLE | X か=QUESTION 。
      clauses: 2=O
      not: 届いた かどうか > かどうか 届いた @linker-last / 届いて かどうか @form-of-word(届く,届いた) / 届いた どうか @indirect-question-with(かどうか)
    story.1:
      say: S レオ=leo は=TOPIC | R トム=tom に=to 、 | T2 今夜=tonight | S2 有名な=famous 料理=cooking>food 評論家=critic が=SUBJECT | V2 来る=come | L2 と=QUOTATIVE>that-clause | V 伝えます=tell 。
      clauses: 2=O
    story.2:
      say: S トム=tom は=TOPIC | S3 誰=who が=SUBJECT | C3 評論家=critic | L3 か=QUESTION | V2 わからない=know:わかる+not | L2 ので=because>so 、 | R お客さん=guest 全員=all:全員>every に=to | O 無料=free-of-charge の=LINKER デザート=dessert を=OBJECT | V 出します=serve>get 。
      clauses: 3=O2
    story.3:
      say: T 真夜中=midnight に=at:〜に | S レオ=leo が=SUBJECT | V2 電話してきて=call+CONVERB 、 | S3 今夜=tonight>evening は=TOPIC | M3 うまく=well | V3 いった=go | L3 かどうか=whether | V 尋ねます=ask 。
      clauses: 3=O
    story.4:
      say: S2 みんな=everyone | C2 大喜び=delighted | V2 だった=be:だ+PAST | L2 けど=but:〜けど 、 | S どの=which お客さん=guest が=SUBJECT | C 評論家=critic | V だった=be:だ+PAST | X の=QUESTION+FAMILIAR ？
    story.5:
      say: X ごめん=sorry:ごめん 、 | O2 日付=date を=OBJECT | V2 間違えていて=confuse-mix-up+CONVERB 、 | S3 評論家=critic が=SUBJECT | V3 来る=come | L3 の=NOMINALIZER は=TOPIC | C 明日=tomorrow | V なんだ=be:だ+EMPHASIS 。
      clauses: 3=S
  questions:
    - トムはお客さん全員に何をサービスしますか。 | デザート。 | コーヒー。 | 割引。
    - レオはなぜ謝るのですか。 | 日付を間違えたから。 | 支払いを忘れたから。 | トムを起こしたから。

at-work:
  title: 職場で
  patterns:
    asking-someone-to:
      name: 人に頼む・指示する
      shape:
        - S+は R+に … V ように 頼みます
        - R+に … V+て ほしい
      notes: ask-someone-with(ように) receiver-marker(に) want-with(てほしい)
      forms:
        - 「更新してください」 → 更新するように言いました
        - 出席する → 出席してほしい
    how-long-since:
      name: どのくらい、いつからかを言う
      shape:
        - S+は T+間 V+ています
        - T+から V+ています
      notes: duration-with(間) since-with(から) present-for-continuing
      forms:
        - 六年 → 六年間
        - 火曜日 → 火曜日から
  sentences:
    asking-someone-to.1:
      say: S ノバクさん=ms-novak は=TOPIC | R ミア=mia に=to | O2 プレゼン=presentation を=OBJECT | V2 準備する=prepare | L2 ように=so-that:〜ように@ask-someone-with(ように) | V 頼みました=ask-request 。
      clauses: 2=O
      also: (S R O2-V2-L2) V
      not: 準備する > 準備した / 準備して / 準備し @plain-verb-with(ように)
    asking-someone-to.2:
      say: S 上司=boss は=TOPIC | R [ 私=i に=to ] | O2 ウェブサイト=website を=OBJECT | V2 更新する=update | L2 ように=so-that:〜ように@ask-someone-with(ように) | V 指示しました=tell-instruct 。
      clauses: 2=O
      also: (S R O2-V2-L2) V
      not: 私 に > 私 を / 私 で @receiver-marker(に) / に 私 @word-after-noun(に)
    asking-someone-to.3:
      say: R 私=i に=to | P2 会議=meeting に=to | V2 出席して=attend | V ほしい=want@ask-someone-with(てほしい) [ ということ=that-clause ] です=POLITE | X か=QUESTION 。
      clauses: 2=O
      also: P2 R V2 V X
    asking-someone-to.4:
      say: S オマル=omar は=TOPIC | R 生徒たち=student:生徒+PLURAL に=to 、 | O2 話=speech:話>he を=OBJECT | V2 さえぎらない=interrupt+not | L2 ように=so-that:〜ように@ask-someone-with(ように) | V 言いました=say>tell-instruct 。
      clauses: 2=O
      also: (S R O2-V2-L2) V
      not: さえぎらない > さえぎらないで / さえぎらなかった / さえぎりない @form-of-word(さえぎる,さえぎらない)
    asking-someone-to.5:
      say: R [ 彼ら=they に=to ] 、 | T2 月曜日=monday に=on:〜に | O2 商品=goods を=OBJECT | V2 届ける=deliver | L2 ように=so-that:〜ように@ask-someone-with(ように) | V 頼んで=ask-request ください=please:ください 。
      clauses: 2=O
      also:
        - (R (T2 O2)-V2-L2) V
        - 彼らに、月曜日、商品を届けるように頼んでください
        - T2 R O2 V2 L2 V
    how-long-since.1:
      say: S サラ=sara は=TOPIC | P この=this 診療所=clinic で=at | T 六年間=six+year+for-duration@duration-with(間) | V 働いています=work@present-for-continuing 。
      also: (S P T) V
      not: 六年間 > 六年間 の @word-not-needed(の) / 六年間 のために @word-not-needed(のために) / 六年間 から @word-not-needed(から)
    how-long-since.2:
      say: T どのくらい=how-long | O 記者=journalist を=OBJECT | V している=do+PROGRESSIVE>be@present-for-continuing んです=POLITE | X か=QUESTION 。
      also: O T V X
    how-long-since.3:
      say: S [ 私たち=we は=TOPIC ] | T 火曜日=tuesday から=from>since@since-with(から) | O ご決定=decision+HONORIFIC を=OBJECT | V お待ちしています=wait+HUMBLE 。
      also: (S T O) V
      not: 火曜日 から > から 火曜日 @word-after-noun(から) / 火曜日 で / 火曜日 へ @since-with(から)
    how-long-since.4:
      say: S2 工場=factory が=SUBJECT | V2 閉鎖されて=close:閉鎖する+PASSIVE | L2 以来=since@since-with(以来) 、 | S 彼=he は=TOPIC | V 失業しています=unemployed+be 。
      also: S S2 V2 L2 、 V
      not: 閉鎖されて > 閉鎖された / 閉鎖される / 閉鎖されました @verb-form-before(以来,CONVERB)
    how-long-since.5:
      say: S [ 私=i は=TOPIC ] | O この=this 結果=result を=OBJECT | T 三時間=three+hour | V 分析しています=analyze@present-for-continuing 。
      also:
        - (S O T) V
        - この結果は三時間分析しています
    story.1:
      say: S ノバクさん=ms-novak は=TOPIC | R ミア=mia に=to 、 | O2 パン屋=bakery の=of ロゴ=logo を=OBJECT | V2 デザインする=design-verb:デザインする | L2 ように=so-that:〜ように | V 頼みます=ask-request 。
      clauses: 2=O
    story.2:
      say: T2 月曜日=monday から=from>since | V2 描いている=draw | L2 のに=although:〜のに 、 | S どの=every アイデア=idea も=every+PART | V 役に立ちません=useless+be ！
    story.3:
      say: S ノバクさん=ms-novak は=TOPIC | O2 十枚=ten+CLASSIFIER の=LINKER 絵=drawing を=OBJECT | V2 却下します=reject | L2 が=but:〜が 、 | O 飾り気のない=plain 茶色い=brown 丸=circle を=OBJECT | V じっと見ています=stare 。
    story.4:
      say: O2 この=this 見事な=magnificent クッキー=cookie を=OBJECT | R2 パン屋さん=baker:パン屋さん に=to | V2 送って=send | V ほしい=want んです=POLITE 。
      clauses: 2=O
    story.5:
      say: S ミア=mia は=TOPIC | V2 うなずき=nod+CONVERB 、 | O3 その=that 跡=mark を=OBJECT | V3 残した=leave-behind:残す | R コーヒー=coffee カップ=cup に=to | M ひそかに=secretly | V 感謝します=thank 。
      clauses: 3=in-R
  questions:
    - ロゴが必要なのは誰ですか。 | パン屋さん。 | お医者さん。 | 美容師さん。
    - 茶色い丸は何の跡でしたか。 | コーヒーカップ。 | 壊れたペン。 | チョコレートクッキー。

then-and-now:
  title: 昔と今
  patterns:
    past-habits:
      name: 昔の習慣を話す
      shape:
        - S+は 昔 O+を V+ていました
        - よく V+た ものだ
      notes: past-habit-with(ていました) past-habit-with(たものだ)
      forms:
        - 集める → 集めていました
        - かける → かけていませんでした
    start-stop-become:
      name: 始める・やめる・なる
      shape:
        - V+始めます
        - V の を やめます
        - C+に なります
      notes: start-stop-with(始める) start-stop-with(のをやめる) become-with(になる)
      forms:
        - 通います → 通い始めます
        - しない → しなくなる
        - 研究者 → 研究者になる
  sentences:
    past-habits.1:
      say: S [ 私=i は=TOPIC ] | T 昔=formerly:昔 、 | Tb 毎日=every+day | O フルート=flute を=OBJECT | V 吹いていました=blow+HABITUAL>play-music@past-habit-with(ていました) 。
      also:
        - (S T) (Tb O) V
        - O S T Tb V
        - T Tb S O V
        - 昔は毎日フルートを吹いていました
        - 昔はフルートを毎日吹いていました
        - フルートは昔、毎日吹いていました
      not: 吹いていました > 吹いています / 吹きます @tense-matches-time / 吹くでした @past-habit-with(ていました)
    past-habits.2:
      say: S シルバさん=mr-silva は=TOPIC | T 昔=formerly:昔 、 | O 船=ship の=of エンジン=engine を=OBJECT | V 設計していました=design-verb+HABITUAL@past-habit-with(ていました) 。
      also: (S T O) V
      not: 設計していました > 設計しています / 設計します @tense-matches-time / 設計しているでした @past-habit-with(ていました)
    past-habits.3:
      say: T [ 昔=formerly:昔 は=TOPIC ] | Tb [ よく=often ] | P 滝=waterfall の=of 近く=near で=at | V 泳いだ=swim [ ものだ=HABITUAL@past-habit-with(たものだ) ] | X [ ね=SOFTENER ] 。
      also:
        - (T P Tb / P T Tb) V X
        - 昔、よく滝の近くで泳いだものだね
        - 昔、滝の近くでよく泳いだものだね
        - 滝の近くで昔よく泳いだものだね
        - Tb T P V X
    past-habits.4:
      say: T 昔=formerly:昔 、 | O 絵はがき=postcard を=OBJECT | V 集めていました=collect+HABITUAL@past-habit-with(ていました) | X か=QUESTION 。
      also: O T V X
    past-habits.5:
      say: S [ 私の=my ] 両親=parent:両親 は=TOPIC | T 昔=formerly:昔 、 | P ドア=door に=on:〜に | O 鍵=key>lock を=OBJECT | V かけていませんでした=lock+not+HABITUAL@past-habit-with(ていませんでした) 。
      also: (S T (P O)) V
      not: かけていませんでした > かけていません @tense-matches-time / かけていないでした @past-negation-with(ませんでした) / かかっていませんでした @transitive-pair(かかる,かける)
    start-stop-become.1:
      say: S ミア=mia は=TOPIC | P ジム=gym に=to | V 通い=go:通う 始めました=start@start-stop-with(始める) 。
      also: P S V
      not: 通い > 通う / 通います / 通った @verb-form-before(始める,STEM)
    start-stop-become.2:
      say: S 娘さん=daughter [ は=TOPIC ] 、 | T 夜=night [ に=at:〜に ] | V せきをしなく=cough+not なった=become>stop-doing@start-stop-with(なくなる) ？
      also:
        - T S V
        - 娘さん、夜にはせきをしなくなった
    start-stop-become.3:
      say: S ニーナ=nina は=TOPIC | T 卒業後=graduation+after 、 | C 研究者=researcher に=to@become-with(になる) | V なりたがっています=become+want 。
      also: (S T C) V
      not: 研究者 に > 研究者 を / 研究者 で / 研究者 へ @verb-takes-preposition(なる,に)
    start-stop-become.4:
      say: S [ 私=i は=TOPIC ] | O2 あごひげ=beard を=OBJECT | V2 伸ばしたかった=grow:伸ばす+want+PAST | L2 ので=because 、 | V3 そる=shave | L3 の=NOMINALIZER を=OBJECT | V やめました=stop-doing@start-stop-with(のをやめる) 。
      clauses: 3=O
      also:
        - O2 V2 L2 、 (S V3-L3) V
        - あごひげを伸ばしたかったので、そるのはやめました
        - 私は伸ばしたかったので、あごひげをそるのをやめました
        - 伸ばしたかったので、私はあごひげをそるのをやめました
      not: そる の を > そる を @word-needed(の) / そって の を @plain-verb-with(の) / そる の に @object-marker(を)
    start-stop-become.5:
      say: S この=this 地方=region の=of 気候=climate は=TOPIC | M [ だんだん=slowly:だんだん>become ] | V 乾燥して=dry きています=come>become@become-with(てくる) 。
      also: M S V
    story.1:
      say: S シルバさん=mr-silva は=TOPIC | T 昔=formerly:昔 、 | P 噴水=fountain の=of そば=next-to で=at | M 奥さん=wife:奥さん と=with | V 踊っていました=dance+HABITUAL 。
    story.2:
      say: S2 奥さん=wife:奥さん>she が=SUBJECT | V2 亡くなって=die | L2 から=after:〜てから は=TOPIC 、 | P3 そこ=there へ=to:〜へ | V3 行かなく=go+not なり=become+CONVERB>stop-doing 、 | C 寂しく=lonely | V なりました=become 。
    story.3:
      say: T ある=INDEFINITE 日曜日=sunday 、 | S オマル=omar は=TOPIC | O2 シルバさん=mr-silva>he を=OBJECT | P2 そこ=there へ=to:〜へ | V2 連れていき=take-somewhere:連れていく+CONVERB 、 | O 奥さん=wife:奥さん の=POSSESSIVE お気に入りの=favorite 曲=song:曲 を=OBJECT | V 弾き=play-music 始めます=start 。
    story.4:
      say: S2 オマル=omar の=POSSESSIVE 小さい=small 娘=daughter が=SUBJECT | O2 シルバさん=mr-silva の=POSSESSIVE 手=hand を=OBJECT | V2 つかみ=grab+CONVERB 、 | S 二人=two+person>they は=TOPIC | V 踊ります=dance 。
    story.5:
      say: S 妻=wife も=also | T よく=often | O 私=i の=POSSESSIVE 足=foot を=OBJECT | V 踏んだ=step-verb ものです=HABITUAL | X よ=EMPHASIS ！
  questions:
    - シルバさんと奥さんは昔どこで踊っていましたか。 | 噴水のそばで。 | 橋の上で。 | 家の庭で。
    - 今、シルバさんと踊るのは誰ですか。 | オマルの娘。 | オマルの奥さん。 | オマルのお母さん。

the-news:
  title: ニュース
  patterns:
    what-was-done:
      name: 何がされたかを言う
      shape:
        - S+が V+られました
        - S+が E+によって V+られました
      notes: passive-with(られる) agent-with(によって)
      forms:
        - 壊す → 壊される
        - 見る → 見られる
        - 逮捕する → 逮捕される
    people-in-general:
      name: 一般の人がすることを言う
      shape:
        - P+では O+を V
        - 人 は O+を V
      notes: left-unsaid people-in-general-with(人) present-for-habit
  sentences:
    what-was-done.1:
      say: S 古い=old 橋=bridge が=SUBJECT | E 嵐=storm によって=by@agent-with(によって) | V 壊されました=damage-verb+PASSIVE@passive-with(れる) 。
      also: E S V
      not: 壊されました > 壊しました @form-needed(PASSIVE) / 壊しられました / 壊すられました @form-of-word(壊す,壊されました)
    what-was-done.2:
      say: T 昨日=yesterday 、 | P 国境=border で=at | S 二人=two+CLASSIFIER の=LINKER 男=man:男 が=SUBJECT | V 逮捕されました=arrest+PASSIVE@passive-with(される) 。
      also:
        - (T P S) V
        - 昨日、国境で男が二人逮捕されました
        - 昨日、国境で男二人が逮捕されました
        - 昨日、男が二人国境で逮捕されました
        - 昨日、男二人が国境で逮捕されました
        - 国境で昨日、男が二人逮捕されました
        - 国境で昨日、男二人が逮捕されました
        - 男が二人、昨日国境で逮捕されました
        - 男二人が昨日、国境で逮捕されました
      not: 逮捕されました > 逮捕しられました / 逮捕すられました / 逮捕されるでした @form-of-word(逮捕する,逮捕されました)
    what-was-done.3:
      say: S 図書館=library は=TOPIC | T 来年=next+year | V 建て直されます=rebuild+PASSIVE@passive-with(れる) 。
      also: T 、 S V
    what-was-done.4:
      say: P 洞窟=cave で=in:〜で | S 珍しい=rare クモ=spider が=SUBJECT | V 発見されました=discover+PASSIVE@passive-with(される) 。
      also: S P V
      not: 発見されました > 発見しられました / 発見するられました / 発見されるでした @form-of-word(発見する,発見されました)
    what-was-done.5:
      say: S [ 私たち=we は=TOPIC ] | M リスク=risk について=about | V 警告されませんでした=warn+PASSIVE+not@passive-with(される) 。
      also:
        - M S V
        - リスクについては警告されませんでした
    people-in-general.1:
      say: P インド=india で=in:〜で は=TOPIC@topic-marker(は) 、 | M いろいろな=different:いろいろ+many スパイス=spice で=with:〜で | V 料理します=cook@present-for-habit 。
      also:
        - M P V
        - インドはいろいろなスパイスで料理します
      notes: left-unsaid
      not: インド で は > インド に は / インド へ は @action-place-marker(で) / インド は で @word-before-word(で,は)
    people-in-general.2:
      say: S 人々=people@people-in-general-with(人々) は=TOPIC | O 膨大な=huge 量=amount の=of 食べ物=food を=OBJECT | V 無駄にしています=waste 。
      also:
        - O S V
        - 人々は食べ物を膨大な量、無駄にしています
    people-in-general.3:
      say: O すべて=all>every の=LINKER 見出し=headline を=OBJECT | V 信じる=believe べき=should@plain-verb-with(べき) ではありません=be+not>not 。
      also:
        - 見出しをすべて信じるべきではありません
        - 見出しのすべてを信じるべきではありません
      notes: left-unsaid
      not: 信じる > 信じます / 信じて / 信じた @plain-verb-with(べき)
    people-in-general.4:
      say: P ここ=here で=at [ は=TOPIC ] | T ふつう=normally 、 | O 結婚=wedding:結婚 を=OBJECT | M どのように=how:どのように | V 祝います=celebrate@present-for-habit | X か=QUESTION 。
      also:
        - (P T O M) V X
        - ここでふつう、結婚はどのように祝いますか
        - 結婚はここでふつう、どのように祝いますか
      notes: left-unsaid
    people-in-general.5:
      say: P 海沿いの=coastal 村=village で=in:〜で は=TOPIC 、 | X 一般に=generally | O 魚=fish を=OBJECT | M より多く=more:より多く | V 食べます=eat@present-for-habit 。
      also:
        - (P X) (O M) V
        - P 、 O X M V
        - X 、 P (M O) V
      notes: left-unsaid
      not: で は > に は / を は @action-place-marker(で) / は で @word-before-word(で,は)
    story.1:
      say: S レオ=leo の=POSSESSIVE まじめな=serious:まじめ 経済=economy 記事=article は=TOPIC 、 | T めったに=rarely | V 読まれません=read+PASSIVE+not 。
    story.2:
      say: T ある日=one-day 、 | S レオ=leo>he は=TOPIC | O3 オウム=parrot を=OBJECT | V3 助ける=rescue:助ける | L3 ために=so-that | P2 木=tree に=to | V2 登り=climb+CONVERB 、 | V 下りられなく=descend+can+not なります=become 。
      clauses: 3=under-2
    story.3:
      say: S2 オウム=parrot は=TOPIC | P2 家=home へ=to:〜へ | V2 飛んで=fly 帰ります=return:帰る | L2 が=but:〜が 、 | S レオ=leo は=TOPIC | E 消防士=firefighter に=by:〜に | V 救助されます=rescue+PASSIVE 。
    story.4:
      say: T 次の=next 朝=morning 、 | S レオ=leo>his の=POSSESSIVE 写真=photo が=SUBJECT | P すべて=all>every の=LINKER 新聞=newspaper に=in:〜に | V 掲載されます=print:掲載する+PASSIVE 。
    story.5:
      say: T 十年=ten+year たって=after:〜たって 、 | Tb ようやく=finally | S 僕=i:僕 も=also | C 有名人=celebrity | V だ=be:だ ！
  questions:
    - レオの記事は何についてのものですか。 | 経済。 | 野生動物。 | 有名人。
    - オウムはどうなりますか。 | 家へ飛んで帰ります。 | 消防士に捕まります。 | 木の上に残ります。

guessing:
  title: 推測する
  patterns:
    what-may-be:
      name: ありそうなことを言う
      shape:
        - … V かもしれません
        - S+は C かもしれません
      notes: possibility-with(かもしれない) plain-verb-with(かもしれない)
      forms:
        - あります → あるかもしれません
        - 感染症です → 感染症かもしれません
    must-or-seems:
      name: 確信や印象を言う
      shape:
        - … V に違いありません
        - … V ようです
      notes: deduction-with(に違いない) seeming-with(ようだ)
      forms:
        - 偽物だ → 偽物に違いない
        - 妥当だ → 妥当なようだ
  sentences:
    what-may-be.1:
      say: S 鍵=key は=TOPIC | P [ あなたの=your ] リュック=backpack [ の=of 中=inside ] に=in:〜に | V ある=exist>be かもしれない=may@possibility-with(かもしれない) | X [ よ=EMPHASIS ] 。
      also:
        - P S V X
        - 鍵、あなたのリュックの中にあるかもしれないよ
        - 鍵はあなたのリュックの中かもしれないよ
      not: ある > あります / あって @plain-verb-with(かもしれない) / ある だ @word-not-needed(だ)
    what-may-be.2:
      say: C 軽い=mild 感染症=infection | V かもしれません=may@possibility-with(かもしれない) 。
      not: 感染症 > 感染症 だ @word-not-needed(だ) / 感染症 です @word-not-needed(です) / 感染症 な @word-not-needed(な)
    what-may-be.3:
      say: T 今夜=tonight [ は=TOPIC ] | C 吹雪=snowstorm に=to | V なる=become>exist かもしれません=may@possibility-with(かもしれない) 。
      also: 今夜は吹雪かもしれません
    what-may-be.4:
      say: S2 毒=poisonous が=SUBJECT | V2 ある=exist>be かもしれない=may@possibility-with(かもしれない) | L2 から=because:〜から 、 | O その=that きのこ=mushroom [ は=TOPIC ] | V 食べないで=eat+not+IMPERATIVE 。
      also:
        - O S2 V2 L2 、 V
        - O V 、 S2 V2 L2
        - そのきのこは毒かもしれないから、食べないで
    what-may-be.5:
      say: T 日没=sunset までに=before:〜までに | P 港=harbor に=to | V たどり着けない=reach+can+not かもしれない=may@possibility-with(かもしれない) 。
      also: P T V
      not: たどり着けない > たどり着けません / たどり着けなくて @plain-verb-with(かもしれない) / たどり着けない だ @word-not-needed(だ)
    must-or-seems.1:
      say: O 娘さん=daughter を=OBJECT | M とても=very | V 誇りに思っている=proud:誇りに思う+be に違いありません=must-deduction@deduction-with(に違いない) 。
      also: M O V
    must-or-seems.2:
      say: S ノバクさん=ms-novak は=TOPIC | O 私=i の=POSSESSIVE 上達=progress に=with:〜に | V 満足している=satisfied ようです=seem@seeming-with(ようだ) 。
      also: O S V
      not: 満足している > 満足しています / 満足して @plain-verb-with(ようだ) / 満足している な @word-not-needed(な)
    must-or-seems.3:
      say: P この=this 計算=calculation に=in:〜に は=TOPIC | S ミス=mistake:ミス が=SUBJECT | V ある=exist に違いありません=must-deduction@deduction-with(に違いない) 。
      also:
        - S P V
        - この計算にミスがあるに違いありません
        - ミスがこの計算にあるに違いありません
        - この計算はミスがあるに違いありません
        - この計算にミスはあるに違いありません
      not: ある > あります / あって @plain-verb-with(に違いない) / ある だ @word-not-needed(だ)
    must-or-seems.4:
      say: S この=this ホテル=hotel の=of 料金=price:料金 は=TOPIC | C 妥当=reasonable な=LINKER | V ようです=seem@seeming-with(ようだ) 。
      also: このホテルは妥当な料金のようです
      not: 妥当 な > 妥当 @word-needed(な) / 妥当 だ / 妥当 に @modifier-linker(な)
    must-or-seems.5:
      say: S この=this ブレスレット=bracelet は=TOPIC | C2 とても=very 安い=cheap | L2 ので=because>so 、 | C 偽物=fake | V に違いありません=must-deduction@deduction-with(に違いない) 。
      also: C2 L2 、 S C V
    story.1:
      say: S サラ=sara は=TOPIC | P2 家=home に=to | V2 帰って=return:帰る+CONVERB>come 、 | P テーブル=table の=of 上=on に=at:〜に | O 奇妙な=strange 黒い=black 物体=object を=OBJECT | V 見つけます=find 。
    story.2:
      say: S3 オマル=omar が=SUBJECT | P3 火山=volcano の=of 授業=lesson で=in:〜で | V3 使う=use>for | C2 石=rock | V2 かもしれない=may | L2 と=QUOTATIVE>that-clause | V 思います=think 。
      clauses: 2=O 3=in-C2
    story.3:
      say: S これ=this:これ は=TOPIC | C 百万年前=million+year+ago の=of もの=thing | V に違いない=must-deduction ！
    story.4:
      say: S オマル=omar は=TOPIC | C2 恥ずかしい=embarrassed | V2 ようで=seem+CONVERB 、 | P その=its>it 上=on に=at:〜に | M そっと=quietly:そっと | O ろうそく=candle を=OBJECT | V 立てます=put:立てる 。
    story.5:
      say: S サラ=sara は=TOPIC | R2 オマル=omar>he に=to | V2 キスして=kiss+CONVERB 、 | M 勇敢に=bravely も=EMPHASIS | O 誕生日=birthday ケーキ=cake を=OBJECT 一切れ=piece | V 食べます=eat 。
  questions:
    - サラはその物体を何だと思いますか。 | 石。 | 帽子。 | おもちゃ。
    - その物体は本当は何ですか。 | ケーキ。 | ランプ。 | パン。

obstacles:
  title: 困難
  patterns:
    too-or-enough:
      name: 度が過ぎることや十分なことを言う
      shape:
        - S+は C+すぎます
        - S+は V ほど C+ない
      notes: too-much-with(すぎる) enough-with(ほど)
      forms:
        - 狭い → 狭すぎます
        - 多い → 多すぎます
    against-expectation:
      name: それでも成り立つことを言う
      shape:
        - … V けれど 、 … V
        - … V のに 、 … V
      notes: although-with(けれど) although-with(のに) linker-last
      forms:
        - 急だった → 急だったけれど
        - 才能がある → 才能があるのに
  sentences:
    too-or-enough.1:
      say: S この=this 通り=street は=TOPIC | M バス=bus に=for:〜に [ は=CONTRAST ] | V 狭すぎます=narrow+too@too-much-with(すぎる) 。
      also: M S V
      not: 狭すぎます > 狭いすぎます / 狭くすぎます / 狭くてすぎます @verb-form-before(すぎる,STEM)
    too-or-enough.2:
      say: S [ この=this ] ナイフ=knife は=TOPIC | O2 パイナップル=pineapple を=OBJECT | V2 切れる=cut+can | L2 ほど=enough:〜ほど@enough-with(ほど) | C 鋭く=sharp | V ありません=exist+not>be+not 。
      also: O2 V2 L2 S C V
      not: 切れる ほど > ほど 切れる @linker-last / 切れます ほど / 切れて ほど @plain-verb-with(ほど)
    too-or-enough.3:
      say: E [ 私=i に=to は=TOPIC ] | O2 チェス=chess を=OBJECT | V2 する=do>play | L2 ほど=enough:〜ほど@enough-with(ほど) の=LINKER | S 忍耐力=patience が=SUBJECT | V ありません=exist+not>have+not 。
      clauses: 2=in-S
      also:
        - O2 V2 L2 S E V
        - 私はチェスをするほどの忍耐力がありません
        - チェスをするほどの忍耐力はありません
        - 私はチェスをするほど忍耐力がありません
        - 私にはチェスをするほど忍耐力がありません
        - 私にチェスをするほどの忍耐力はありません
        - 私はチェスをする忍耐力がありません
        - 私にはチェスをする忍耐力がありません
    too-or-enough.4:
      say: P 海=ocean に=in:〜に は=TOPIC | S プラスチック=plastic が=SUBJECT | V 多すぎます=much:多い+too>exist+too@too-much-with(すぎる) 。
      also:
        - S P V
        - 海にプラスチックが多すぎます
        - プラスチックが海に多すぎます
        - 海はプラスチックが多すぎます
        - 海にプラスチックは多すぎます
      not: 多すぎます > 多いすぎます / 多くすぎます / 多くてすぎます @verb-form-before(すぎる,STEM)
    too-or-enough.5:
      say: S 息子さん=son は=TOPIC | M2 一人=alone で=by:〜で | V2 旅行できる=travel+can | L2 [ くらい=enough:〜くらい@enough-with(くらい) の=LINKER ] | C 年=year>old | V です=be | X か=QUESTION 。
      clauses: 2=in-C
    against-expectation.1:
      say: S2 道=path:道 は=TOPIC | C2 急=steep | V2 だった=be:だ+PAST | L2 けれど=although@although-with(けれど) 、 | S [ 私たち=we は=TOPIC ] | P 頂上=top に=to | V たどり着いた=reach | X [ よ=EMPHASIS ] 。
      also:
        - S 、 S2 C2 V2 L2 P V X
        - S P V X 、 S2 C2 V2 L2
        - 道は急だったけれど、私たち、頂上にたどり着いたよ
        - 道は急だったけれど、頂上にはたどり着いたよ
        - 急な道だったけれど、私たちは頂上にたどり着いたよ
        - 私たちは、急な道だったけれど頂上にたどり着いたよ
      not: だった けれど > かった けれど @form-of-word(だ,だった) / だった な けれど @word-not-needed(な) / けれど だった @linker-last
    against-expectation.2:
      say: A 彼女=she は=TOPIC | S2 才能=talent>talented が=SUBJECT | V2 ある=exist>be | L2 のに=although:〜のに@although-with(のに) 、 | M あまり=much:あまり〜ない | S 自信=confidence が=SUBJECT | V ありません=exist+not>have+not 。
      also:
        - (A S2-V2-L2) (M S) V
        - S2 V2 L2 、 M A S V
      not: ある のに > ある な のに @word-not-needed(な) / あって のに @plain-verb-with(のに) / のに ある @linker-last
    against-expectation.3:
      say: S2 ストレス=stress>stressful を=OBJECT 感じる=feel こと=NOMINALIZER も=also | C2 多い=many:多い>often | L2 けれど=although@although-with(けれど) 、 | A [ 私=i は=TOPIC ] | S [ 自分の=own>my ] 仕事=job>profession が=SUBJECT | C 大好き=love | V です=be>love 。
      also:
        - A 、 S2 C2 L2 、 S C V
        - S2 C2 L2 、 S A C V
        - ストレスを感じることも多いけれど、自分の仕事は大好きです
        - 自分の仕事は、ストレスを感じることも多いけれど、大好きです
        - 私は自分の仕事が大好きですけれど、ストレスを感じることも多い
        - 私は自分の仕事が大好きです、ストレスを感じることも多いけれど
        - ストレスを感じることも多いですけれど、私は自分の仕事が大好き
        - ストレスを感じることは多いけれど、自分の仕事が大好きです
        - ストレスを感じることが多いけれど、自分の仕事は大好きです
    against-expectation.4:
      say: S 彼ら=they は=TOPIC | T2 よく=often | V2 けんかする=argue | L2 けれど=although@although-with(けれど) 、 | O お互い=each-other [ を=OBJECT ] | V 尊敬しています=respect-verb 。
      also:
        - T2 V2 L2 、 S O V
        - T2 S V2 L2 、 O V
    against-expectation.5:
      say: O2 ヘルメット=helmet を=OBJECT | V2 かぶっていた=wear:かぶる | L2 のに=although:〜のに@although-with(のに) 、 | S 彼=he は=TOPIC | O 私=i だ=be:だ と=QUOTATIVE | V わかりました=understand>recognize 。
      also: S 、 O2 V2 L2 O V
      not: かぶっていた のに > かぶっていた だ のに @word-not-needed(だ) / かぶっていて のに @plain-verb-with(のに) / 着ていた のに @word-for-this-sense(かぶる,着る)
    story.1:
      say: S トム=tom の=POSSESSIVE レストラン=restaurant は=TOPIC 、 | M ニーナ=nina の=POSSESSIVE 誕生日=birthday パーティー=party に=for:〜に は=CONTRAST | V 小さすぎます=small+too 。
    story.2:
      say: S2 食べ物=food は=TOPIC | M2 全員分=everyone:全員+enough | V2 ある=exist>have | L2 けれど=although 、 | S 椅子=chair は=TOPIC | M 十二脚=twelve+CLASSIFIER しか=only:〜しか | V ありません=exist+not>have 。
    story.3:
      say: S シルバさん=mr-silva は=TOPIC | S2 騒がしい=loud 音楽=music が=SUBJECT | C2 嫌いな=hate:嫌い | L2 のに=although:〜のに 、 | M 気前よく=generously | O 庭=garden を=OBJECT | V 貸して=lend>offer くれます=APPLICATIVE 。
    story.4:
      say: T 真夜中=midnight に=at:〜に は=TOPIC 、 | S2 学生たち=student+PLURAL は=TOPIC | M2 疲れすぎて=tired+too | V2 踊れなく=dance+can+not なり=become+CONVERB 、 | S 音楽=music も=also | V 止まります=stop 。
    story.5:
      say: O あと=more:あと 一曲=one+song:曲 だけ=only 、 | M もう少し=a-little+more 大きな=large 音=noise:音>loudly で=with:〜で | V お願いします=please ！
  questions:
    - トムのレストランで足りないものは何ですか。 | 椅子。 | 食べ物。 | お皿。
    - 真夜中にもっと音楽を聞きたがるのは誰ですか。 | シルバさん。 | ニーナ。 | 学生たち。
