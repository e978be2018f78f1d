emphasis:
  title: 強調
  patterns:
    singling-out:
      name: 人やものを取り立てる
      shape: … V の は C です
      notes: single-out-with(〜のは〜だ) action-as-noun-with(の)
      forms: ニーナが見つけました → 見つけたのはニーナでした
    leading-up:
      name: 要点へと話を運ぶ
      shape:
        - S+が V の は 、 C です
        - … の は 、 … V こと です
      notes: lead-up-with(のは) action-as-noun-with(こと)
      forms:
        - 必要だ → 必要なのは
        - ほしい → ほしいのは
  sentences:
    singling-out.1:
      say: P2 古い=old 橋=bridge の=of 近く=near で=at | O2 化石=fossil を=OBJECT | V2 見つけた=find | L2 の=NOMINALIZER@single-out-with(〜のは〜だ) は=TOPIC 、 | C ニーナ=nina | V でした=be+PAST 。
      clauses: 2=S
      also: O2 P2 V2 L2 、 C V
      not: 見つけた の は > 見つけた は @word-needed(の) / 見つけた こと は @word-for-this-sense(の,こと) / 見つけて の は @form-of-word(見つける,見つけた)
    singling-out.2:
      say: O2 この=this デザイン=design を=OBJECT | C2 これほど=so-degree:これほど 美しく=beautiful:美しい | V2 している=do>make | L2 の=NOMINALIZER@single-out-with(〜のは〜だ) は=TOPIC 、 | C [ その=its ] シンプルさ=simplicity | V です=be 。
      clauses: 2=S
      also: これほどこのデザインを美しくしているのは、そのシンプルさです
    singling-out.3:
      say: S3 [ 私=i が=SUBJECT ] | O3 スタジオ=studio を=OBJECT | V3 閉めたい=close+want と=QUOTATIVE 思った=think | L3 とき=when-link 、 | V2 安心させて=reassure くれた=APPLICATIVE | L2 の=NOMINALIZER@single-out-with(〜のは〜だ) は=TOPIC | C ノバクさん=ms-novak>you | V でした=be+PAST 。
      clauses: 2=S 3=under-2
      also: O3 S3 V3 L3 、 V2 L2 C V
    singling-out.4:
      say: S2 [ 私たち=we が=SUBJECT ] | T2 初めて=first-time | O2 大きな=large プロジェクト=project に=on:〜に | V2 共同で取り組んだ=collaborate | L2 の=NOMINALIZER@single-out-with(〜のは〜だ) は=TOPIC 、 | C 東京=tokyo | V でした=be+PAST 。
      clauses: 2=S
      also: (S2 T2 O2) V2 L2 、 C V
      not: の は > は @word-needed(の) / は の @word-before-word(の,は) / の を @topic-marker(は)
    singling-out.5:
      say: O2 同僚=colleague を=OBJECT | V2 不快にさせる=offend | L2 の=NOMINALIZER@single-out-with(〜のは〜だ) は=TOPIC 、 | C 彼の=his 批判=criticism ではなく=but-rather>not 嫌味=sarcasm | V です=be 。
      clauses: 2=S
      also:
        - 同僚を不快にさせるのは、批判ではなく彼の嫌味です
        - 彼の同僚を不快にさせるのは、批判ではなく嫌味です
        - 同僚を不快にさせるのは、批判ではなく嫌味です
      not: 不快にさせる の > 不快にさせる @word-needed(の) / 不快にさせて の @plain-verb-with(の) / 不快にさせる な の @word-not-needed(な)
    leading-up.1:
      say: E2 [ 私=i に=for:〜に ] | C2 必要=necessary>need な=LINKER | L2 の=NOMINALIZER@lead-up-with(のは) は=TOPIC 、 | C 風通し=ventilation の=SUBJECT いい=good 広々とした=spacious 部屋=room | V です=be 。
      clauses: 2=S
      also:
        - 私に必要なのは、広々とした風通しのいい部屋です
        - 私に必要なのは、風通しのいい広々とした部屋だ
        - 私に必要なのは、広々とした風通しのいい部屋だ
      not: 必要 な > 必要 @word-needed(な) / 必要 だ / 必要 で @modifier-linker(な)
    leading-up.2:
      say: S2 [ 私たち=we が=SUBJECT ] | M2 ニーナ=nina について=about | M2b 一番=most | V2 感心する=admire | L2 の=NOMINALIZER@lead-up-with(のは) は=TOPIC 、 | C つらい=difficult:つらい 時期=times-period の=of 打たれ強さ=resilience | V です=be 。
      clauses: 2=S
      also: (S2 M2 M2b) V2 L2 、 C V
    leading-up.3:
      say: S2 研究者たち=researcher+PLURAL が=SUBJECT | V2 心配している=worry>worry-someone | L2 の=NOMINALIZER@lead-up-with(のは) は=TOPIC 、 | C 川=river における=in:〜における 生物多様性=biodiversity の=of 喪失=loss | V です=be 。
      clauses: 2=S
      not: 心配している の は > 心配している は @word-needed(の) / 心配している の を @topic-marker(は) / 心配している 何 は @word-for-this-sense(の,何)
    leading-up.4:
      say: T2 退屈な=tedious 会議=meeting の=of あと=after [ に=at:〜に ] | S2 [ 私=i が=SUBJECT ] | V2 したい=do+want | L2 の=NOMINALIZER@lead-up-with(のは) は=TOPIC 、 | C 爽やかな=refreshing 散歩=walk-noun だけ=only>all | V です=be 。
      clauses: 2=S
      also: S2 T2 V2 L2 、 C V
    leading-up.5:
      say: T2 まず=first-adv | V2 する=do べき=should な=LINKER | L2 の=NOMINALIZER@lead-up-with(のは) は=TOPIC 、 | O3 台所=kitchen の=of すべて=all>every の=LINKER 家電=appliance の=of プラグ=unplug+PART を=OBJECT | V3 抜く=unplug | L3 こと=NOMINALIZER | V です=be 。
      clauses: 2=S 3=C
      also:
        - まずするべきなのは、台所の家電のプラグをすべて抜くことです
        - まずするべきなのは、すべての台所の家電のプラグを抜くことです
        - まずするべきなのは、台所の家電のすべてのプラグを抜くことです
        - まずするべきなのは、台所の家電すべてのプラグを抜くことです
        - まず、台所のすべての家電のプラグを抜くべきです
        - まず、台所の家電のプラグをすべて抜くべきです
        - まずするべきは、台所のすべての家電のプラグを抜くことです
      not: 抜く こと > 抜く @word-needed(こと) / 抜いて こと @plain-verb-with(こと) / 抜く もの @word-for-this-sense(こと,もの)
    story.1:
      say: S シルバさん=mr-silva は=TOPIC | T 毎朝=every+morning 、 | P2 庭=garden から=from | S2 苗=seedling が=SUBJECT また=again:また>other 一本=one+CLASSIFIER | V2 消えている=disappear | L2 の=NOMINALIZER>that-clause を=OBJECT | V 発見しました=discover 。
      clauses: 2=O
    story.2:
      say: O2 うちの=my:うちの 野菜=vegetable を=OBJECT | V2 荒らしている=destroy:荒らす | L2 の=NOMINALIZER は=TOPIC 、 | C お宅の=your:お宅の 犬=dog | V に違いありません=must-deduction>certain+be 。
      clauses: 2=S
    story.3:
      say: S トム=tom は=TOPIC 、 | T2 肌寒い=chilly 夜=night に=at:〜に | M2 一緒に=together>with+he | O2 庭=garden を=OBJECT | V2 見張る=watch:見張る | L2 こと=NOMINALIZER に=to | M しぶしぶ=reluctantly | V 同意しました=agree-consent 。
      clauses: 2=O
    story.4:
      say: T2 真夜中=midnight に=at:〜に | S2 二人=two+person>they が=SUBJECT | V2 見た=see | L2 の=NOMINALIZER は=TOPIC 、 | P3 レタス=lettuce に向かって=toward | V3 行進する=march-verb | C カタツムリ=snail の=of 大軍=army:大軍 | V でした=be+PAST 。
      clauses: 2=S 3=in-C
    story.5:
      say: T 翌日=next+day 、 | S 犬=dog は=TOPIC | O 正式な=formal 謝罪=apology と=and:〜と 巨大な=enormous 骨=bone を=OBJECT | V 受け取りました=receive 。
  questions:
    - 野菜を荒らしていたのは何でしたか。 | カタツムリ。 | ハト。 | トムの犬。
    - 犬は謝罪のほかに何をもらいましたか。 | 骨。 | ボール。 | 毛布。

whatever-happens:
  title: 何があっても
  patterns:
    no-matter-how:
      name: 程度に関係なく同じだと言う
      shape:
        - どんなに … V+ても 、 … V
        - いくら … V+ても 、 … V
      notes: no-matter-with(どんなに〜ても) fixed-pair(どんなに,ても)
      forms:
        - 疲れている → 疲れていても
        - おだてる → おだてても
    covering-every-case:
      name: あらゆる場合をまとめて言う
      shape:
        - 何 が V+ても 、 … V
        - どこ へ V+ても 、 … V
        - V+ても V+なくても 、 … V
      notes: no-matter-with(ても) whether-or-not-with(〜ても〜なくても)
      forms:
        - 何がある → 何があっても
        - 誰だ → 誰であれ
  sentences:
    no-matter-how.1:
      say: S サラ=sara は=TOPIC | M2 どんなに=how:どんなに@no-matter-with(どんなに〜ても) | V2 疲れていても=tired+no-matter 、 | T [ いつも=always ] | R 患者=patient に=to | V 気配りができます=tactful+be 。
      also:
        - (S M2-V2) (T R) V
        - M2 V2 、 (S T R) V
      not: 疲れていても > 疲れていれば / 疲れていると / 疲れているも @fixed-pair(どんなに,ても)
    no-matter-how.2:
      say: M2 いくら=how-much>how+much@no-matter-with(いくら〜ても) | V2 おだてても=flatter+no-matter 、 | O 車=car [ は=TOPIC ] | V 貸さない=lend+not | X [ よ=EMPHASIS ] 。
      also:
        - O M2 V2 V X
        - O V X 、 M2 V2
      not: おだてても > おだてたら / おだてれば / おだてると @fixed-pair(いくら,ても)
    no-matter-how.3:
      say: M2 何度=how-many+time-occasion>how+often@no-matter-with(何度〜ても) | O2 ベランダ=balcony を=OBJECT | V2 掃除しても=clean-verb+no-matter 、 | S ハト=pigeon は=TOPIC | T [ 必ず=always:必ず ] | V 戻ってきます=return 。
      also:
        - (M2 O2) V2 、 (S T) V
        - S (M2 O2) V2 T V
    no-matter-how.4:
      say: M2 どんなに=how:どんなに@no-matter-with(どんなに〜ても) | C2 もっともらしく=plausible | V2 聞こえても=sound-verb+no-matter 、 | S 記者=journalist は=TOPIC | O [ あらゆる=every:あらゆる ] うわさ=rumor を=OBJECT | V 確認しなければ=check+not+if なりません=must 。
      also: (M2-C2-V2 S O) V
    no-matter-how.5:
      say: S2 [ その=that ] 課題=task が=SUBJECT | M2 どんなに=how:どんなに@no-matter-with(どんなに〜ても) | C2 手ごわく=daunting | V2 見えても=look-seem+no-matter>seem 、 | S この=this 女性たち=woman:女性+PLURAL は=TOPIC | V やり遂げます=manage>finish 。
      also:
        - ((S2 M2)-C2-V2 S) V
        - この課題がどんなに手ごわく見えても、その女性たちはやり遂げます
        - どんなにこの課題が手ごわく見えても、その女性たちはやり遂げます
      not: 見えても > 見えれば / 見えると / 見えるても @fixed-pair(どんなに,ても)
    covering-every-case.1:
      say: P2 仕事=work-noun で=at | S2 何=what>whatever が=SUBJECT | V2 あっても=exist+no-matter>happen@no-matter-with(何〜ても) 、 | T いつでも=always:いつでも | R [ 僕=i:僕 に=to ] | V 打ち明けて=confide いい=may-allowed>can | X [ よ=EMPHASIS ] 。
      also: (P2 S2) V2 、 (T R) V X
      not: あっても > あるても / ありても @form-of-word(ある,あっても) / いても @animate-or-thing(いる,ある)
    covering-every-case.2:
      say: O3 この=this 精巧な=ingenious 仕掛け=mechanism を=OBJECT | V3 設計した=design-verb | S 人=person>whoever は=TOPIC 、 | C2 [ 誰=who>whoever | V2 であれ=be:である+no-matter>whoever@no-matter-with(誰であれ) ] 、 | O 時計=clock について=about | M よく=well:よく>much | V 知っていました=know 。
      clauses: 3=in-S
      also:
        - (O3-V3-S C2-V2) (O M) V
        - 精巧なこの仕掛けを設計した人は、誰であれ、時計についてよく知っていました
    covering-every-case.3:
      say: S2 結果=result が=SUBJECT | V2 気に入っても=like:気に入る+even-if 気に入らなくても=like:気に入る+not+even-if@whether-or-not-with(〜ても〜なくても) 、 | O 請求書=invoice [ は=TOPIC ] | V 払わなければ=pay+not+if いけない=must:〜なければいけない | X [ よ=EMPHASIS ] 。
      also:
        - O 、 S2 V2 V X
        - O V X 、 S2 V2
        - 結果が気に入らなくても気に入っても、請求書は払わなければいけないよ
      not: 気に入らなくても > 気に入らないても / 気に入らないも / 気に入りなくても @form-of-word(気に入る,気に入らなくても)
    covering-every-case.4:
      say: S ミア=mia は=TOPIC | P2 どこ=where>wherever へ=to:〜へ | V2 行く=go にも=no-matter:〜にも@no-matter-with(どこへ〜にも) 、 | O スケッチブック=sketchbook と=and:〜と 数本=a-few+CLASSIFIER の=LINKER 鉛筆=pencil を=OBJECT | V 持っていきます=take-somewhere>take 。
      also:
        - (S P2-V2 O) V
        - ミアはどこへ行くにも、数本の鉛筆とスケッチブックを持っていきます
        - ミアはどこへ行くにも、スケッチブックと鉛筆を数本持っていきます
        - どこへ行くにも、ミアは数本の鉛筆とスケッチブックを持っていきます
        - どこへ行くにも、ミアはスケッチブックと鉛筆を数本持っていきます
        - ミアはどこへ行くにも、スケッチブックと鉛筆数本を持っていきます
        - どこへ行くにも、ミアはスケッチブックと鉛筆数本を持っていきます
        - ミアはどこへ行くにも、鉛筆数本とスケッチブックを持っていきます
    covering-every-case.5:
      say: O2 どの=which>whichever 旅程=itinerary を=OBJECT | V2 選んでも=choose+no-matter@no-matter-with(どの〜ても) 、 | P 半島=peninsula で=on:〜で | T 二晩=two+night | V 過ごします=spend-time 。
      also: O2 V2 、 T P V
      not: 選んでも > 選べば @fixed-pair(どの,ても) / 選びても / 選ぶでも @form-of-word(選ぶ,選んでも)
    story.1:
      say: S オマル=omar は=TOPIC | R 娘=daughter に=to 、 | S3 何=what>whatever が=SUBJECT | V3 あっても=exist+no-matter>happen | P2 パーティー=party で=at | O2 ギター=guitar を=OBJECT | V2 弾く=play-music | L2 と=QUOTATIVE>that-clause | V 約束しました=promise 。
      clauses: 2=O 3=under-2
    story.2:
      say: T その=that 日=day 、 | M2 どんなに=how:どんなに | V2 探しても=search+no-matter 、 | S ギター=guitar は=TOPIC | V 見つかりませんでした=find:見つかる+not 。
    story.3:
      say: S2 楽器=instrument が=SUBJECT | V2 あっても=exist+even-if>have なくても=not+even-if 、 | S 十人=ten+CLASSIFIER の=LINKER 子ども=child が=SUBJECT | O コンサート=concert を=OBJECT | V 楽しみにしている=expect:楽しみにする んだ=EMPHASIS | X よ=EMPHASIS 。
    story.4:
      say: S2 オマル=omar>he が=SUBJECT | O2 鍋=pot と=and:〜と 木製の=wooden スプーン=spoon を=OBJECT | V2 配る=hand-out | L2 と=when-link:と>and 、 | S 即興の=spontaneous コンサート=concert は=TOPIC | O 驚異的な=phenomenal 成功=success を=OBJECT | V 収めました=get:収める>be 。
    story.5:
      say: P2 あなたの=your 鍋=pot から=from | V2 出てきた=come:出てくる | M もの=thing の中で=among 、 | S あれ=that:あれ が=SUBJECT | C 今までで=ever:今までで 最高=good:最高 | V だ=be:だ | X よ=EMPHASIS 。
      clauses: 2=in-M
  questions:
    - オマルはなぜ困っていましたか。 | ギターをなくしたから。 | 手を痛めたから。 | 曲を忘れたから。
    - 子どもたちは鍋で何をしましたか。 | 音楽を演奏しました。 | スープを作りました。 | 塔を作りました。

hindsight:
  title: 今にして思えば
  patterns:
    another-present:
      name: 過去が違えば今どうだったかを想像する
      shape:
        - … V+ていたら 、 今ごろ … V+ている でしょう
        - … V+ていれば 、 今ごろ … V+ていない のに
      notes: mixed-condition unreal-past-with(ていたら)
      forms:
        - 終える → 終えていたら
        - 充電する → 充電していれば
    deducing-the-past:
      name: 何があったかを推理する
      shape:
        - … V+た に違いありません
        - … V+た かもしれません
        - … V+た はずがない
      notes: past-deduction-with(たに違いない) possibility-with(かもしれない)
      forms:
        - 食べた → 食べたに違いない
        - 切れた → 切れたはずがない
  sentences:
    another-present.1:
      say: T2 ゆうべ=last-night | O2 スマホ=phone:スマホ [ を=OBJECT ] | V2 充電していれば=charge-battery+PERFECT+if@mixed-condition 、 | T 今ごろ=now:今ごろ | V 道に迷っていない=lost+not | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also: O2 T2 V2 、 T V X
      not: 充電していれば > 充電しているば / 充電していたば @form-of-word(充電している,充電していれば) / 充電すると @unreal-past-with(ていれば)
    another-present.2:
      say: O2 [ もっと=more ] いい=good 靴=shoe [ を=OBJECT ] | V2 履いていたら=wear:履く+PERFECT+if@mixed-condition 、 | T 今ごろ=now:今ごろ | S 水ぶくれ=blister [ は=TOPIC ] | V できていない=appear:できる+not>have+not | X@particle-last(のに) [ のに=CONDITIONAL ] 。
      also: O2 V2 、 S T V X
    another-present.3:
      say: O2 修業=apprenticeship を=OBJECT | V2 終えていたら=finish+PERFECT+if@mixed-condition 、 | S 彼=he は=TOPIC | T 今ごろ=now:今ごろ>today | C 大工=carpenter に=to | V なっている=become>be でしょう=PRESUMPTIVE 。
      also:
        - S O2 V2 、 T C V
        - O2 V2 、 T S C V
        - 修業を終えていたら、彼は今ごろ大工でしょう
        - 彼は修業を終えていたら、今ごろ大工でしょう
        - 修業を終えていたら、今ごろ彼は大工でしょう
        - 修業を終えていたら、彼は今ごろ大工になっている
        - 彼は修業を終えていたら、今ごろ大工になっている
      not: 終えていたら > 終えているたら / 終えていたば @form-of-word(終えている,終えていたら) / 終えていたと @unreal-past-with(ていたら)
    another-present.4:
      say: O2 遺産=inheritance を=OBJECT | V2 浪費していなければ=squander+not+if@mixed-condition 、 | S 彼ら=they は=TOPIC | T 今でも=still:今でも | O 果樹園=orchard を=OBJECT | V 所有している=own-verb [ でしょう=PRESUMPTIVE ] 。
      also:
        - S O2 V2 、 (T O) V
        - O2 V2 、 (S T O) V
      not: 浪費していなければ > 浪費していないば / 浪費していないければ / 浪費していないたら @form-of-word(浪費していない,浪費していなければ)
    another-present.5:
      say: S2 両親=parent:両親 が=SUBJECT | O2 あれほど=so-degree:あれほど 多く=much:多く を=OBJECT | V2 犠牲にしていなかったら=sacrifice-verb+not+if@mixed-condition 、 | S サラ=sara は=TOPIC | T 今ごろ=now:今ごろ>today | C 医者=doctor に=to | V なっている=become>be でしょう=PRESUMPTIVE | X か=QUESTION 。
      also:
        - (S2 O2) V2 、 (S T) C V X
        - S 、 S2 O2 V2 、 T C V X
        - 両親があれほど多くを犠牲にしていなかったら、サラは今ごろ医者でしょうか
        - 両親があれほど多くを犠牲にしていなかったら、今ごろサラは医者でしょうか
        - サラは、両親があれほど多くを犠牲にしていなかったら、今ごろ医者でしょうか
    deducing-the-past.1:
      say: P2 あちこちに=everywhere | S2 食べかす=crumb が=SUBJECT | V2 ある=exist | L2 ので=because 、 | S 誰か=someone が=SUBJECT | O ケーキ=cake を=OBJECT | V 食べた=eat+PAST に違いありません=must-deduction@past-deduction-with(たに違いない) 。
      also: (P2 S2) V2 L2 、 (S O) V
      not: 食べた > 食べました / 食べて @form-of-word(食べる,食べた) / 食べた だ @word-not-needed(だ)
    deducing-the-past.2:
      say: T2 去年=last-previous+year | V2 更新した=renew ばかり=just:〜たばかり>only だ=be:だ | L2 から=because:〜から 、 | S パスポート=passport [ の=of 期限=expire+PART ] が=SUBJECT | V 切れた=expire+PAST はずがない=can:〜はずがない+not@past-deduction-with(たはずがない) | X [ よ=EMPHASIS ] 。
      also:
        - S V X 、 T2 V2 L2
        - S 、 T2 V2 L2 V X
    deducing-the-past.3:
      say: O2 オフィス=office を=OBJECT | V2 片づけている=tidy-verb | L2 間に=while 、 | O レシート=receipt を=OBJECT | V 置き忘れた=misplace+PAST [ の=NOMINALIZER ] かもしれません=may@past-deduction-with(たかもしれない) 。
      also: O O2 V2 L2 V
    deducing-the-past.4:
      say: S2 ヒーター=radiator が=SUBJECT | C2 冷たい=cold | L2 ので=because>so 、 | T 夜=night の=of 間=during に=at:〜に | S 暖房=heating が=SUBJECT | V 止まった=stop+PAST に違いありません=must-deduction@past-deduction-with(たに違いない) 。
      also:
        - S2 C2 L2 、 S T V
        - ヒーターが冷たいので、夜に暖房が止まったに違いありません
        - ヒーターが冷たいので、暖房が夜に止まったに違いありません
        - ヒーターが冷たいので、夜の間、暖房が止まったに違いありません
      not: 止まった > 止まりました / 止まって @form-of-word(止まる,止まった) / 止めた @transitive-pair(止まる,止める)
    deducing-the-past.5:
      say: S 登山者たち=mountaineer+PLURAL は=TOPIC | M 険しい=difficult:険しい 地形=terrain のせいで=because-of | V 引き返した=turn-back+PAST [ の=NOMINALIZER ] かもしれません=may@past-deduction-with(たかもしれない) 。
      also: M 、 S V
      not: 引き返した > 引き返しました / 引き返して / 引き返った @form-of-word(引き返す,引き返した)
    story.1:
      say: S2 ミア=mia は=TOPIC | P2 スタジオ=studio の=of ドア=door の=of 前=in-front で=at | O2 すみれ=violet の=of 花束=bouquet を=OBJECT | V2 見つけました=find | L2 が=but:〜が 、 | S メモ=note は=TOPIC | V ありませんでした=exist+not 。
    story.2:
      say: S ミア=mia>you に=to 思いを寄せる=admirer 内気な=timid 人=person が=SUBJECT 、 | V2 置いて=put+CONVERB>leave-behind | V 逃げた=run-away に違いない=must-deduction | X よ=EMPHASIS 。
    story.3:
      say: T2 時間どおりに=on-time | P2 仕事=work-noun に=to | V2 来ていれば=come+PERFECT+if 、 | C3 誰=who | V3 なの=be:だ | L3 か=QUESTION | V わかっている=know:わかる | X@particle-last(のに) のに=CONDITIONAL 。
      clauses: 3=O
    story.4:
      say: S2 二人=two+person>they が=SUBJECT | T2 一日中=all+day | V2 あれこれ推測している=speculate | L2 と=when-link:と>until 、 | O3 サラ=sara へ=to:〜へ の=LINKER プレゼント=gift を=OBJECT | V3 探して=look-for+CONVERB 、 | S オマル=omar が=SUBJECT | V 駆け込んできました=rush-in 。
    story.5:
      say: O2 靴ひも=shoelace を=OBJECT | V2 結んでいた=tie | L2 とき=when-link>while 、 | P ここ=here に=at:〜に | O 花=flower を=OBJECT | V 置き忘れた=misplace>leave-behind に違いない=must-deduction ！
  questions:
    - 花は本当は誰への贈り物でしたか。 | サラ。 | ミア。 | ニーナ。
    - オマルは何のために花を置いたと思われますか。 | 靴ひもを結ぶため。 | 電話に出るため。 | 鍵を探すため。

saying-it-briefly:
  title: 簡潔に言う
  patterns:
    act-after-act:
      name: 動作を簡潔につなぐ
      shape:
        - S+は … V+て 、 … V
        - … V+た うえで 、 … V
        - … V+た ため 、 … V
      notes: converb-before-main after-with(うえで) shared-subject
      forms:
        - 集めます → 集め
        - 精査する → 精査したうえで
    accompanying-circumstance:
      name: 同時に起きていることを添える
      shape:
        - S+は … V+ながら … V
        - … V+た まま … V
      notes: accompanying-with(ながら) verb-form-before(ながら,STEM) accompanying-with(まま)
      forms:
        - ぼやく → ぼやきながら
        - 握りしめる → 握りしめたまま
  sentences:
    act-after-act.1:
      say: S ノバクさん=ms-novak は=TOPIC | O2 契約書=contract:契約書 の=of 全ページ=every+page を=OBJECT | V2 精査した=scrutinize | L2 うえで=after:〜たうえで@after-with(うえで) 、 | T ようやく=finally | V 署名しました=sign 。
      also:
        - O2 V2 L2 、 (S T) V
        - ノバクさんは契約書の全ページを精査して、ようやく署名しました
        - ノバクさんは契約書の全ページを精査し、ようやく署名しました
        - 契約書の全ページを精査して、ノバクさんはようやく署名しました
        - 契約書の全ページを精査し、ノバクさんはようやく署名しました
        - 契約書の全ページを精査して、ようやくノバクさんは署名しました
        - 契約書の全ページを精査し、ようやくノバクさんは署名しました
      not: 精査した > 精査して / 精査し / 精査すれば @verb-form-before(うえで,PAST)
    act-after-act.2:
      say: S [ 私=i は=TOPIC ] | P2 カナダ=canada で=in:〜で | V2 育った=grow-up | L2 ため=because:〜ため@reason-with(ため) 、 | O 長くて=long+and 寒い=cold:寒い 冬=winter に=to | V 慣れています=accustomed+be 。
      also:
        - P2 V2 L2 、 (S O) V
        - カナダで育ったため、長くて寒い冬には慣れています
        - 長くて寒い冬には、カナダで育ったため慣れています
    act-after-act.3:
      say: O2 台所=kitchen を=OBJECT | V2 改装して=renovate+CONVERB@linking-verb-form(改装して) 、 | O3 新しい=new 家具=furniture を=OBJECT | V3 買う=buy>for | S お金=money が=SUBJECT | V なくなりました=vanish>remain+not 。
      clauses: 3=in-S
      not: 改装して > 改装するて / 改装しって / 改装するで @form-of-word(改装する,改装して)
    act-after-act.4:
      say: S 研究者たち=researcher+PLURAL は=TOPIC | O2 十分な=enough 標本=specimen を=OBJECT | V2 集め=collect+CONVERB@linking-verb-form(集め) 、 | P 実験室=laboratory に=to | V 戻りました=return 。
      also: O2 V2 、 (S P) V
      not: 集め > 集める / 集めって @linking-verb-form(集め) / 集まり @transitive-pair(集まる,集める)
    act-after-act.5:
      say: S トム=tom は=TOPIC | M2 一度=once | V2 だまされて=cheat-swindle+PASSIVE+CONVERB@shared-subject 、 | T 今では=now | O 異様に=unusually 安い=cheap 話=offer-noun:話 を=OBJECT | V 警戒しています=wary+be 。
      also:
        - M2 V2 、 (S T O) V
        - S M2 V2 、 O T V
    accompanying-circumstance.1:
      say: S レオ=leo は=TOPIC | P2 片手=one+hand に=in:〜に | O2 チケット=ticket を=OBJECT | V2 握りしめた=clutch | L2 まま=DURATIVE@accompanying-with(まま) 、 | P ホーム=platform を=along:〜を | V 走りました=run 。
      also:
        - (S (P2 O2)-V2-L2 P) V
        - レオは片手にチケットを握りしめて、ホームを走りました
        - レオはチケットを片手に握りしめて、ホームを走りました
        - レオは片手にチケットを握りしめ、ホームを走りました
        - レオはチケットを片手に握りしめ、ホームを走りました
        - 片手にチケットを握りしめて、レオはホームを走りました
        - チケットを片手に握りしめて、レオはホームを走りました
        - 片手にチケットを握りしめ、レオはホームを走りました
        - チケットを片手に握りしめ、レオはホームを走りました
      not: 握りしめた > 握りしめて / 握りしめ / 握りしめます @verb-form-before(まま,PAST)
    accompanying-circumstance.2:
      say: S [ 私たち=we は=TOPIC ] | M2 寒さ=cold-noun で=because-of:〜で | S2 指=finger が=SUBJECT | V2 かじかんだ=numb | L2 まま=DURATIVE@accompanying-with(まま) 、 | O 最終=last:最終 バス=bus を=OBJECT | V 待ちました=wait 。
      also: (S (M2 S2)-V2-L2 O) V
    accompanying-circumstance.3:
      say: S 年老いた=elderly 二人=two+CLASSIFIER の=LINKER 友人=friend:友人 は=TOPIC 、 | O2 若いころ=youth を=OBJECT | V2 懐かしみ=reminisce | L2 ながら=while:〜ながら@accompanying-with(ながら) | P 庭=garden に=in:〜に | V 座っていました=sit 。
      also:
        - (S O2-V2-L2 P) V
        - 二人の年老いた友人は、若いころを懐かしみながら庭に座っていました
        - 二人の年老いた友人は、庭に若いころを懐かしみながら座っていました
        - 若いころを懐かしみながら、二人の年老いた友人は庭に座っていました
        - 年老いた友人二人は、若いころを懐かしみながら庭に座っていました
        - 年老いた二人の友人は、若いころを懐かしんで庭に座っていました
        - 二人の年老いた友人は、若いころを懐かしんで庭に座っていました
      not: 懐かしみ > 懐かしむ / 懐かしんで / 懐かしんだ @verb-form-before(ながら,STEM)
    accompanying-circumstance.4:
      say: P2 窓=window の=of 外=outside-of で=at | S2 車=car が=SUBJECT | V2 クラクションを鳴らしている=honk | L2 と=when-link:と>with@when-with(と) 、 | O 仕事=work-noun に=on:〜に | V 集中できません=concentrate+can+not 。
      also: S2 P2 V2 L2 、 O V
    accompanying-circumstance.5:
      say: S 乗客たち=passenger+PLURAL は=TOPIC | O2 長時間=long+time の=LINKER 遅れ=delay を=OBJECT | V2 ぼやき=grumble | L2 ながら=while:〜ながら@accompanying-with(ながら) 、 | P 息苦しい=stuffy 電車=train を=from:〜を | V 降りました=leave:降りる 。
      also:
        - (S O2-V2-L2 P) V
        - 乗客たちは長時間の遅れをぼやいて、息苦しい電車を降りました
      not: ぼやき ながら > ぼやく ながら / ぼやいて ながら @verb-form-before(ながら,STEM) / ながら ぼやき @linker-last
    story.1:
      say: T2 その=that 夜=night 、 | O2 レストラン=restaurant を=OBJECT | V2 閉めた=close>closed | S トム=tom は=TOPIC 、 | P3 箱=box の=of 間=between>among で=at | S3 何か=something が=SUBJECT | V3 がさごそ音を立てる=rustle | L3 の=NOMINALIZER を=OBJECT | V 聞きました=hear:聞く 。
      clauses: 2=in-S 3=O
    story.2:
      say: M フライパン=frying-pan を=OBJECT 手=hand に=in:〜に 、 | V2 どきどきし=pound-beat | L2 ながら=while:〜ながら 、 | P 物音=noise のほうへ=toward:〜のほうへ | V 忍び寄りました=creep 。
    story.3:
      say: V2 見つけた=find | L2 の=NOMINALIZER は=TOPIC | C 泥棒=thief ではなく=but-rather>instead-of 、 | O3 パン=bread の=of かけら=piece:かけら を=OBJECT | V3 かじっている=gnaw | Cb 野良の=stray 子猫=kitten | V でした=be+PAST 。
      clauses: 2=S 3=in-Cb
    story.4:
      say: S 小さな=small:小さな お客さん=guest は=TOPIC | O2 トム=tom の=POSSESSIVE 一番=most いい=good 魚=fish を=OBJECT | V2 平らげ=eat:平らげる+CONVERB 、 | P 彼の=his 帽子=hat の中で=in | V 眠り込みました=fall-asleep 。
    story.5:
      say: S この=this 小さな=small:小さな>tiny 美食家=gourmet は=TOPIC 、 | T2 今では=now | T2b 毎晩=every+evening | P2 そこ=there で=at | V2 食事をし=dine+CONVERB 、 | O 勘定=bill は=TOPIC | T 一度も=never | V 払っていません=pay+not 。
  questions:
    - 物音を立てていたのは何でしたか。 | 子猫。 | 泥棒。 | ハリネズミ。
    - お客さんはどこで眠り込みましたか。 | トムの帽子の中。 | 箱の中。 | フライパンの中。

reports:
  title: 報告
  patterns:
    naming-an-action:
      name: 動作を名詞で表す
      shape: … の S+は … V
      notes: modifier-linker(の) word-before-word(と,の)
      forms:
        - 橋を修復する → 橋の修復
        - 劇場を取り壊す → 劇場の取り壊し
        - 大学と協力する → 大学との協力
    formal-links:
      name: 改まった言い方でつなぐ
      shape:
        - M+を踏まえて 、 … V
        - M+により 、 … V
        - M+に従って 、 … V
        - M+に関して V
      notes: formal-link-with(により) formal-link-with(に関して) word-after-noun(に従って)
  sentences:
    naming-an-action.1:
      say: A 古い=old 橋=bridge の=of@modifier-linker(の) 修復=restoration に=for:〜に は=TOPIC 、 | T 少なくとも=at-least 二年=two+year | V かかります=take-time 。
      also:
        - T A V
        - 古い橋の修復に、少なくとも二年はかかります
        - 古い橋の修復は、少なくとも二年かかります
        - 古い橋の修復に、少なくとも二年かかります
      not: 橋 の 修復 > 橋 を 修復 / 橋 な 修復 @modifier-linker(の) / 橋 の 修復して @form-needed(VERBAL_NOUN)
    naming-an-action.2:
      say: S 劇場=theater の=of@modifier-linker(の) 取り壊し=demolition は=TOPIC 、 | O 地元の=local 住民=resident [ から=from ] の=LINKER 苦情=complaint の=of 嵐=storm>wave を=OBJECT | V 招きました=provoke 。
      also:
        - O S V
        - 劇場の取り壊しは、地元の住民から苦情の嵐を招きました
      not: 取り壊し > 取り壊す / 取り壊して / 取り壊した @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S 設備=equipment の=of@modifier-linker(の) 定期的な=regular 点検=inspection は=TOPIC 、 | O 事故=accident の=of 確率=likelihood を=OBJECT | M 大きく=substantially | V 減らします=reduce 。
      also:
        - S 、 M O V
        - 定期的な設備の点検は、事故の確率を大きく減らします
        - 定期的な設備の点検は、大きく事故の確率を減らします
        - 定期的な設備点検は、事故の確率を大きく減らします
    naming-an-action.4:
      say: S 大学=university と=with の=LINKER@modifier-linker(の) 協力=collaboration が=SUBJECT 、 | O 新種=new+species の=of 発見=discovery に=to | V つながりました=lead-to 。
      also:
        - O S V
        - 大学との協力が、新種発見につながりました
      not: と の 協力 > と 協力 @word-needed(の) / の と 協力 @word-before-word(と,の) / と な 協力 @modifier-linker(の)
    naming-an-action.5:
      say: M フェリー=ferry の=of@modifier-linker(の) 運航=service-transport 休止=suspension で=because-of:〜で 、 | S いくつか=a-few の=LINKER 村=village が=SUBJECT | Mb 完全に=completely | V 孤立しています=isolated 。
      also:
        - (M S) Mb V
        - フェリー運航の休止で、いくつかの村が完全に孤立しています
        - いくつかの村がフェリー運航の休止で完全に孤立しています
        - フェリーの運航休止で、村がいくつか完全に孤立しています
        - フェリーの運航休止で、村のいくつかが完全に孤立しています
        - フェリーの運航の休止で、村がいくつか完全に孤立しています
        - フェリー運航の休止で、村がいくつか完全に孤立しています
        - フェリー運航の休止で、村のいくつかが完全に孤立しています
        - フェリー運航休止で、いくつかの村が完全に孤立しています
    formal-links.1:
      say: M 構造上の=structural 損傷=damage を踏まえて=in-view-of@formal-link-with(を踏まえて) 、 | S 図書館=library は=TOPIC | T 無期限で=indefinitely | V 休館します=closed:休館する 。
      also: (M S T) V
      not: 損傷 を踏まえて > を踏まえて 損傷 @word-after-noun(を踏まえて) / 損傷 に踏まえて / 損傷 で踏まえて @fixed-expression(を踏まえて)
    formal-links.2:
      say: T2 先週=last-previous+week | V2 お送り=send いただいた=receive:いただく+HUMBLE | M 請求書=invoice に関して=with-regard-to@formal-link-with(に関して) 、 | V ご連絡=message:連絡>write いたします=do:いたす+HUMBLE 。
      clauses: 2=in-M
    formal-links.3:
      say: M 技術的な=technical 不具合=malfunction により=owing-to@formal-link-with(により) 、 | O ご予約=appointment+HONORIFIC を=OBJECT | V 延期せざるを得なく=postpone+must なりました=become 。
      also: O M V
      not: 不具合 により > により 不具合 @word-after-noun(により) / 不具合 の により @word-not-needed(の) / 不具合 だ により @word-not-needed(だ)
    formal-links.4:
      say: M 新しい=new 規則=rule に従って=in-accordance-with@formal-link-with(に従って) 、 | S 応募者=applicant 全員=all:全員 [ が=SUBJECT ] | O 同じ=same 基準=criterion を=OBJECT | V 満たさなければ=meet-satisfy+not+if なりません=must 。
      also:
        - (M S O) V
        - 新しい規則に従って、応募者が全員同じ基準を満たさなければなりません
        - 応募者が全員、新しい規則に従って同じ基準を満たさなければなりません
      not: に従って > を従って / で従って / の従って @fixed-expression(に従って)
    formal-links.5:
      say: M 費用=cost-noun の面で=in-terms-of@formal-link-with(の面で) [ は=CONTRAST ] 、 | S 二つ=two+CLASSIFIER の=LINKER 選択肢=option の=of 違い=difference は=TOPIC | C ごくわずか=negligible | V です=be 。
      also: S 、 M C V
    story.1:
      say: S ニーナ=nina の=POSSESSIVE 報告書=report は=TOPIC 、 | S2 野生の=wild 草木=vegetation の=of 除去=removal が=SUBJECT | M2 町=town の=of ミツバチ=bee にとって=for:〜にとって | C2 有害=detrimental | V2 である=be:である | L2 こと=NOMINALIZER>that-clause を=OBJECT | V 示していました=show:示す 。
      clauses: 2=O
    story.2:
      say: M この=this 結果=result を踏まえて=in-view-of 、 | S2 野の花=wildflower が=SUBJECT | V2 生い茂る=flourish | O 草地=meadow の=of 整備=create:整備する を=OBJECT | V 提案します=suggest>recommend 。
      clauses: 2=in-O
    story.3:
      say: M 財政上の=financial:財政上の 制約=constraint により=owing-to 、 | S 町=town は=TOPIC 、 | S2 ミツバチ=bee が=SUBJECT | C2 最も=most:最も 多い=many:多い | R 庭=garden に=to | O 賞=prize を=OBJECT | V 出す=offer:出す こと=NOMINALIZER しか=only:〜しか できませんでした=can+not 。
      clauses: 2=in-R
    story.4:
      say: T 四十=forty の=LINKER 庭=garden の=of 体系的な=methodical 調査=inspection:調査 の=of あと=after 、 | S 審査員たち=judge-contest+PLURAL は=TOPIC | O 結果=result>decision を=OBJECT | V 発表しました=announce 。
    story.5:
      say: S 優勝者=winner は=TOPIC 、 | T2 四月=april から=from>since | O2 草刈り=grass+cut を=OBJECT | V2 忘れていた=forget だけ=only>simply の=LINKER | C オマル=omar | V でした=be+PAST 。
      clauses: 2=in-C
  questions:
    - 町はなぜ草地を作らなかったのですか。 | お金が足りなかったから。 | 土地が足りなかったから。 | 報告書を疑ったから。
    - オマルはなぜ優勝したのですか。 | 草を刈っていなかったから。 | バラを植えていたから。 | ミツバチを買っていたから。

careful-claims:
  title: 慎重な主張
  patterns:
    tendencies-and-appearances:
      name: 傾向や見たところを述べる
      shape:
        - … V 傾向 が あります
        - … V+がち です
        - … V ようです
      notes: tendency-with(傾向がある) tendency-with(がち) seeming-with(ようだ)
      forms:
        - 頼る → 頼りがち
        - ふける → ふけりやすい
    partial-denial:
      name: 一部だけを否定する
      shape:
        - 必ずしも … とは 限りません
        - … V わけ ではありません
      notes: partial-denial-with(とは限らない) partial-denial-with(わけではない) negative-concord(必ずしも)
  sentences:
    tendencies-and-appearances.1:
      say: S 座りっぱなしの=sedentary 仕事=job の=of 人=people:人 は=TOPIC 、 | O 腰痛=back-body+pain や=and:や 疲労=fatigue に=from:〜に | V 苦しむ=suffer | Vb@helper-after-verb 傾向=tend@tendency-with(傾向がある) が=SUBJECT あります=exist 。
      also: 座りっぱなしの仕事の人は、疲労や腰痛に苦しむ傾向があります
      not: 苦しむ > 苦しんで / 苦しみます @plain-verb-with(傾向) / 苦しむ な @word-not-needed(な)
    tendencies-and-appearances.2:
      say: S 新しい=new 薬=medicine は=TOPIC 、 | O2 深刻な=serious 副作用=side-effect を=OBJECT | V2 引き起こさずに=cause+without | O 痛み=pain を=OBJECT | V 和らげる=alleviate ようです=seem@seeming-with(ようだ) 。
      also: (S O2-V2 O) V
    tendencies-and-appearances.3:
      say: S [ 私=i は=TOPIC ] | M2 すばやく=quickly | V2 決めなければ=decide+not+if ならない=must | L2 とき=when-link 、 | O 直感=intuition に=on:〜に | V 頼り=rely>trust がち=tend:〜がち@tendency-with(がち) です=be 。
      also:
        - M2 V2 L2 、 (S O) V
        - すばやく決めなければならないときは、直感に頼りがちです
        - すばやく決めなければならないときは、私、直感に頼りがちです
      not: 頼り > 頼る / 頼って / 頼った @verb-form-before(がち,STEM)
    tendencies-and-appearances.4:
      say: S この=this 絵画=painting は=TOPIC 、 | P2 畑=field から=from | V2 戻る=return | O 農民=peasant の=of 家族=family を=OBJECT | V 描いている{えがいている}=draw>portray ようです=seem@seeming-with(ようだ) 。
      clauses: 2=in-O
      also: P2 V2 O S V
    tendencies-and-appearances.5:
      say: S2 授業=lesson が=SUBJECT | C2 長くて=long+and 単調=monotonous | V2 だ=be:だ | L2 と=when-link:と 、 | S 学生=student は=TOPIC | V 空想にふけり=daydream やすく=likely:〜やすい@tendency-with(やすい) なります=become 。
      also: S 、 S2 C2 V2 L2 V
      not: 空想にふけり > 空想にふける / 空想にふけって / 空想にふけった @verb-form-before(やすい,STEM)
    partial-denial.1:
      say: S2 高価な=expensive:高価 素材=material が=SUBJECT | X2 [ 必ずしも=necessarily ] | M2 安い=cheap もの=thing>material より=than | C2 丈夫=durable | V2 [ だ=be:だ ] | L2 とは=QUOTATIVE | V 限りません=necessarily:〜とは限らない+not@partial-denial-with(とは限らない) 。
      clauses: 2=C
      also:
        - (S2 X2 M2) C2 V2 L2 V
        - 高価なものが必ずしも安い素材より丈夫だとは限りません
        - 高価なものが安い素材より必ずしも丈夫だとは限りません
        - 必ずしも高価なものが安い素材より丈夫だとは限りません
      not: とは 限りません > とは 限ります / には 限りません / を 限りません @fixed-expression(とは限りません)
    partial-denial.2:
      say: A [ 私=i は=TOPIC ] | V2 ひねくれている=cynical+be わけ=reason:わけ>that-clause@partial-denial-with(わけではない) ではなく=be+not+CONVERB 、 | X [ ただ=simply ] | S 信用できる=credible 証拠=evidence が=SUBJECT | C 必要な=necessary>need だけ=only | V です=be>need 。
      also:
        - V2 、 A X S C V
        - A V2 、 S X C V
    partial-denial.3:
      say: S2 会社=company が=SUBJECT | M2 合法的に=legally | V2 できる=can>can+do | S こと=thing:こと>everything が=SUBJECT | M すべて=all>everything | C 倫理的=ethical な=LINKER | V わけ=reason:わけ@partial-denial-with(わけではない) ではありません=be+not 。
      clauses: 2=in-S
      also:
        - M2 S2 V2 S M C V
        - 会社が合法的にできることすべてが倫理的なわけではありません
        - 合法的に会社ができることすべてが倫理的なわけではありません
      not: 倫理的 な > 倫理的 @word-needed(な) / 倫理的 だ / 倫理的 に @modifier-linker(な)
    partial-denial.4:
      say: S [ 私たち=we は=TOPIC ] 、 | S2 利点=advantage が=SUBJECT | O2 難点=drawback を=OBJECT | V2 上回る=outweigh | L2 と=QUOTATIVE>that-clause | M 全面的に=entirely | V 納得している=convinced わけ=reason:わけ@partial-denial-with(わけではない) ではありません=be+not 。
      clauses: 2=O
      also:
        - (S (S2 O2)-V2-L2 M) V
        - 利点が難点を上回るとは、全面的に納得しているわけではありません
        - 利点は難点を上回ると全面的に納得しているわけではありません
    partial-denial.5:
      say: S2 最も=most:最も 博識な=knowledgeable 専門家=expert が=SUBJECT 、 | T2 [ いつも=always ] | C2 最高の=good:最高 先生=teacher | V2 [ だ=be:だ ] | L2 とは=QUOTATIVE | V 限りません=necessarily:〜とは限らない+not@partial-denial-with(とは限らない) 。
      clauses: 2=C
      also: T2 S2 C2 V2 L2 V
      not: とは 限りません > 限りません @word-needed(とは) / とは 限ります / を 限りません @fixed-expression(とは限りません)
    story.1:
      say: S レオ=leo は=TOPIC | O2 不安=apprehensive を=OBJECT | V2 感じながら=feel+while 、 | M 小説=novel の=of 第一章=first+chapter について=about 、 | R サラ=sara に=to | O 率直な=candid 意見=opinion を=OBJECT | V 求めました=ask-for>ask-request 。
    story.2:
      say: S2 この=this 章=chapter が=SUBJECT | C2 悪い=bad | V2 わけじゃない=be+not | L2 けど=but:〜けど 、 | S ヒロイン=heroine が=SUBJECT | C ひどく=terribly 皮肉っぽく=sarcastic | V なり=become>be がち=tend:〜がち だ=be:だ | X ね=SOFTENER 。
    story.3:
      say: T2 毎日=every+day | O2 命=life:命 も=also | V2 救っている=save んだ=EMPHASIS | L2 から=because:〜から 、 | X3 必ずしも=necessarily | C3 欠点=flaw | L3 とは=QUOTATIVE | V 限らない=necessarily:〜とは限らない+not | X よ=EMPHASIS 。
      clauses: 3=C
    story.4:
      say: S サラ=sara は=TOPIC | V2 読み=read 続け=continue+CONVERB 、 | E3 ヒロイン=heroine に=to | S3 ギター=guitar を=OBJECT 持った=hold>with 忘れっぽい=forgetful 夫=husband が=SUBJECT | V3 いる=exist:いる>have | L3 こと=NOMINALIZER>that-clause を=OBJECT | V 知りました=know>discover 。
      clauses: 3=O
    story.5:
      say: X よく考えてみると=on-reflection 、 | S 彼女=she は=TOPIC | O2 計り知れない=immense 忍耐力=patience を=OBJECT | V2 持った=hold>with 、 | C とても=very 洞察力のある=perceptive 女性=woman:女性 | V みたい=seem:〜みたい | Xb ね=SOFTENER 。
      clauses: 2=in-C
  questions:
    - サラは最初に何を批判しますか。 | ヒロインの皮肉っぽさ。 | 展開の遅さ。 | 描写の長さ。
    - サラはなぜ考えを変えるのですか。 | 自分のことだと気づくから。 | レオが章を書き直すから。 | オマルが本を褒めるから。

negotiating:
  title: 交渉
  patterns:
    setting-terms:
      name: 合意の条件を定める
      shape:
        - … V こと を条件に 、 … V
        - … V のであれば 、 … V
      notes: provided-with(ことを条件に) provided-with(のであれば) provided-with(なら)
    taking-precautions:
      name: もしもの事態に備える
      shape:
        - … V 場合 に備えて 、 … V
        - … V 。 そうしないと 、 … V
      notes: in-case-with(場合に備えて) otherwise-with(そうしないと)
  sentences:
    setting-terms.1:
      say: O2 配管=plumbing を=OBJECT | V2 修理して=repair いただく=receive:いただく+HUMBLE | L2 こと=NOMINALIZER を条件に=on-condition-that@provided-with(ことを条件に) 、 | S [ 私たち=we は=TOPIC ] | O 契約書=contract:契約書 に=to | V 署名します=sign 。
      also:
        - (O2-V2-L2 S O) V
        - 配管を修理していただくことを条件に、契約書には署名します
      not: こと を条件に > を条件に @word-needed(こと) / こと に条件を / こと の条件を @fixed-expression(を条件に)
    setting-terms.2:
      say: T2 事前に=beforehand | R2 店長=manager に=to | V2 伝えて=tell くれる=APPLICATIVE | L2 なら=provided-that:〜なら@provided-with(なら) 、 | O シフト=shift [ を=OBJECT ] | V 交換する=swap | X [ よ=EMPHASIS ] 。
      also:
        - (T2 R2) V2 L2 、 O V X
        - O V X 、 (T2 R2) V2 L2
        - O 、 (T2 R2) V2 L2 V X
    setting-terms.3:
      say: S 訪問者=visitor は=TOPIC 、 | O2 安全=safety 規則=rule を=OBJECT | V2 順守する=comply | L2 こと=NOMINALIZER を条件に=on-condition-that@provided-with(ことを条件に) 、 | P 実験室=laboratory に=into:〜に | V 入れます=enter+can>enter+may-allowed 。
      also: (S O2-V2-L2 P) V
      not: 順守する こと > 順守する @word-needed(こと) / 順守して こと @plain-verb-with(こと) / 順守する な こと @word-not-needed(な)
    setting-terms.4:
      say: S 彼女=she は=TOPIC 、 | C2 図書館=library に=into:〜に | V2 する=do>become | L2 こと=NOMINALIZER を条件に=on-condition-that@provided-with(ことを条件に) 、 | O 家=house を=OBJECT | R 町=town に=to | V 遺贈しました=bequeath 。
      also: (S C2-V2-L2 O R) V
    setting-terms.5:
      say: S2 経験豊富な=experienced エンジニア=engineer が=SUBJECT | V2 監督する=oversee | L2 のであれば=provided-that@provided-with(のであれば) 、 | S 銀行=bank は=TOPIC | O [ その=that ] プロジェクト=project に=to | V 融資します=finance-verb 。
      also:
        - (S2-V2-L2 S O) V
        - 経験豊富なエンジニアが監督すれば、銀行はそのプロジェクトに融資します
        - 銀行は、経験豊富なエンジニアが監督すれば、そのプロジェクトに融資します
      not: 監督する > 監督し / 監督すれば @plain-verb-with(のであれば) / 監督する な @word-not-needed(な)
    taking-precautions.1:
      say: S2 請負業者=contractor の=POSSESSIVE 気=mind:気 が=SUBJECT | V2 変わった=change-intransitive>change-mind | L2 場合=case に備えて=in-case@in-case-with(場合に備えて) 、 | O 契約書=agreement の=of 写し=copy を=OBJECT | V 取っておいて=keep ください=please:ください 。
      also: O 、 S2 V2 L2 V
      not: 場合 に備えて > に備えて @word-needed(場合) / 場合 を備えて / 場合 で備えて @fixed-expression(に備えて)
    taking-precautions.2:
      say: T 今日=today | O 予約=booking [ を=OBJECT ] | V 確定しなきゃ=confirm+must 。 | L2 そうしないと=otherwise@otherwise-with(そうしないと) 、 | O2 手付金=deposit [ を=OBJECT ] | V2 没収される=forfeit | X2 [ よ=EMPHASIS ] 。
      clauses: 2=main
      also:
        - O T V 。 L2 、 O2 V2 X2
        - (T O) V 、 O2 V2 X2 ~L2
    taking-precautions.3:
      say: S2 クライアント=client が=SUBJECT | O2 色=color を=OBJECT | V2 比べたい=compare+want | L2 場合=case に備えて=in-case@in-case-with(場合に備えて) 、 | O サンプル=sample を=OBJECT | M いくつか=a-few | V 持ってきました=bring 。
      also:
        - (S2 O2) V2 L2 、 (O M) V
        - O 、 S2 O2 V2 L2 M V
      not: 比べたい 場合 > 比べたい @word-needed(場合) / 比べたい な 場合 @word-not-needed(な) / 比べたくて 場合 @plain-verb-with(場合)
    taking-precautions.4:
      say: P この=this 市場=market で=at [ は=TOPIC ] | V 値切らなきゃ=haggle+must 。 | L2 そうしないと=otherwise@otherwise-with(そうしないと) 、 | M2 二倍=twice:二倍 | V2 払う=pay ことになる=become:〜ことになる | X2 [ よ=EMPHASIS ] 。
      clauses: 2=main
      also:
        - この市場では値切らなきゃ、二倍払うことになるよ
        - この市場は値切らなきゃ。そうしないと、二倍払うことになるよ
    taking-precautions.5:
      say: O 要件=requirement を=OBJECT | M 明確に=clearly:明確に | V まとめて=formulate ください=please:ください 。 | L2 そうしないと=otherwise@otherwise-with(そうしないと) 、 | T2 出だし=outset から=from | S2 誤解=misunderstanding が=SUBJECT | V2 生じます=arise>exist 。
      clauses: 2=main
      also: (O M) V 。 L2 、 (T2 S2) V2
      not: そうしないと > そうしないば / そうしないたら / そうしなくと @fixed-expression(そうしないと)
    story.1:
      say: S ミア=mia は=TOPIC | O2 シルバさん=mr-silva の=POSSESSIVE 空いている=empty:空いている 作業場=workshop を=OBJECT | V2 借りたかった=rent-verb+want のです=EMPHASIS | L2 が=but:〜が 、 | C3 手が出ない=prohibitive 値段=price | V3 ではないか=be+QUESTION | L3 と=QUOTATIVE | V 恐れていました=fear-verb 。
      clauses: 3=O
    story.2:
      say: V2 値切らなければ=haggle+not+if ならない=must | L2 場合=case に備えて=in-case 、 | O 手の込んだ=elaborate スピーチ=speech を=OBJECT | V 準備しました=prepare 。
    story.3:
      say: T2 日曜日=sunday に=on:〜に | M2 私=i と=with | O2 お茶=tea を=OBJECT | V2 飲む=drink | L2 こと=NOMINALIZER を条件に=on-condition-that 、 | M ただで=for-free | V 使って=use いい=may-allowed です=POLITE | X よ=EMPHASIS 。
    story.4:
      say: O ケーキ=cake は=TOPIC | R 私=i に=to | V 用意させて=prepare:用意する+let>bring+let ください=please:ください 。 | L2 そうでないと=otherwise:そうでないと 、 | O2 お申し出=offer-noun+HONORIFIC は=TOPIC | V2 お受けできません=accept:受ける+can+not 。
      clauses: 2=main
    story.5:
      say: S 二人=two+person>their の=POSSESSIVE 日曜日=sunday の=of お茶=tea は=TOPIC 、 | S2 ミア=mia が=SUBJECT | T2 決して=never:決して〜ない | V2 遅れない=late:遅れる+not | C ただ一つの=only-adj 約束=appointment:約束 に=to | V なりました=become 。
      clauses: 2=in-C
  questions:
    - シルバさんは代わりに何を望んでいますか。 | 日曜日の話し相手。 | 庭仕事の手伝い。 | わずかな家賃。
    - ミアがどうしてもと言うのは何ですか。 | ケーキを用意すること。 | 壁を塗ること。 | 契約を結ぶこと。

drama:
  title: ドラマチックに語る
  patterns:
    instant-succession:
      name: 立て続けに起こる出来事
      shape:
        - … V+た とたん 、 … V
        - … V やいなや 、 … V
        - … V が早いか 、 … V
      notes: as-soon-as-with(とたん) as-soon-as-with(やいなや) literary-form(やいなや)
      forms:
        - 開ける → 開けたとたん
        - 達する → 達するやいなや
    not-until-then:
      name: そのときになって初めてだと強調する
      shape:
        - … V+て 初めて 、 … V
        - … V+て ようやく 、 … V
        - … V まで V+ません
      notes: only-after-with(て初めて) only-after-with(ようやく) until-with(まで)
      forms:
        - 払う → 払って初めて
        - 晴れる → 晴れてようやく
  sentences:
    instant-succession.1:
      say: S2 [ 私たち=we が=SUBJECT ] | V2 乗り込んだ=climb:乗り込む | L2 とたん=no-sooner:〜とたん@as-soon-as-with(とたん) 、 | S カヌー=canoe は=TOPIC | V 沈み=sink-verb 始めました=begin 。
      also:
        - S 、 S2 V2 L2 V
        - 乗り込んだとたん、カヌーが沈み始めました
      not: 乗り込んだ > 乗り込む / 乗り込んで / 乗り込み @verb-form-before(とたん,PAST)
    instant-succession.2:
      say: S2 嵐=storm が=SUBJECT | P2 町=town に=to | V2 達する=reach:達する | L2 やいなや=no-sooner@as-soon-as-with(やいなや) 、 | S 明かり=light-lamp が=SUBJECT | V ちらつき=flicker 始めた=begin 。
      also: P2 S2 V2 L2 、 S V
      not: 達する > 達して / 達し / 達します @plain-verb-with(やいなや)
    instant-succession.3:
      say: S2 [ 私=i が=SUBJECT ] | O2 門=gate を=OBJECT | V2 開けた=open | L2 とたん=no-sooner:〜とたん>hardly@as-soon-as-with(とたん) 、 | S 凶暴な=ferocious ガチョウ=goose が=SUBJECT | V 襲ってきました=attack 。
      also: O2 S2 V2 L2 、 S V
    instant-succession.4:
      say: S2 彼ら=they が=SUBJECT | O2 株=share-stock を=OBJECT | V2 買う=buy | L2 やいなや=no-sooner@as-soon-as-with(やいなや) 、 | S 価格=price:価格 は=TOPIC | V 暴落した=plummet 。
      also:
        - ((S2 O2)-V2-L2 S) V
        - 彼らは株を買うやいなや、価格が暴落した
      not: 買う やいなや > 買って やいなや / 買います やいなや @plain-verb-with(やいなや) / やいなや 買う @linker-last
    instant-succession.5:
      say: S2 トム=tom が=SUBJECT | O2 魚=fish を=OBJECT | P2 テーブル=table に=on:〜に | V2 置く=put | L2 が早いか=no-sooner:〜が早いか>barely@as-soon-as-with(が早いか) 、 | S 猫=cat が=SUBJECT | V 飛びかかった=pounce 。
      also: (S2 O2 P2) V2 L2 、 S V
    not-until-then.1:
      say: O2 [ お金=money>pay を=OBJECT ] | V2 払って=pay+CONVERB | T 初めて=first-time>only+after@only-after-with(て初めて) 、 | S3 自分=self>i が=SUBJECT | M3 いかに=how:いかに | C3 世間知らず=naive | V3 だった=be:だ+PAST | L3 か=QUESTION | V 気がつきました=realize 。
      clauses: 3=O
      also:
        - (O2-V2-T (S3 M3)-C3-V3-L3) V
        - O2 V2 、 (S3 M3) C3 V3 L3 T V
      not: 払って > 払う / 払った / 払いて @verb-form-before(初めて,CONVERB)
    not-until-then.2:
      say: S2 霧=fog が=SUBJECT | V2 晴れて=clear-disperse+CONVERB | T ようやく=finally>not+until@only-after-with(てようやく) 、 | S 城=castle の=of シルエット=silhouette が=SUBJECT | V 見えました=see:見える 。
      also:
        - S2 V2 、 S T V
        - T 、 S2 V2 、 S V
      not: 晴れて > 晴れる / 晴れるて / 晴れって @verb-form-before(ようやく,CONVERB)
    not-until-then.3:
      say: T 長い=long 捜査=investigation の末に=after:〜の末に 、 | S 所長=director は=TOPIC | Tb ようやく=finally>only@only-after-with(ようやく) | O2 賄賂=bribe を=OBJECT | V2 受け取った=receive>take | L2 こと=NOMINALIZER を=OBJECT | V 認めました=admit 。
      clauses: 2=O
      also:
        - (T S) (Tb O2-V2-L2) V
        - T Tb S O2 V2 L2 V
        - S O2 V2 L2 T Tb V
        - T 、 O2 V2 L2 S Tb V
    not-until-then.4:
      say: S この=this 種=seed は=TOPIC 、 | S2 土=soil が=SUBJECT | C2 十分=enough 暖かく=warm | V2 なる=become>be | L2 まで=until@until-with(まで) | V 発芽しません=sprout+not 。
      also:
        - S2 C2 V2 L2 、 S V
        - この種は、十分土が暖かくなるまで発芽しません
    not-until-then.5:
      say: P2 山頂=summit に=to | V2 たどり着いて=reach+CONVERB | T 初めて=first-time>only+when-link@only-after-with(て初めて) 、 | S パノラマ=panorama 全体=whole が=SUBJECT | V 見える=see:見える [ んだ=EMPHASIS ] | X [ よ=EMPHASIS ] 。
      also: P2 V2 、 S T V X
      not: たどり着いて > たどり着く / たどり着いた / たどり着きて @verb-form-before(初めて,CONVERB)
    story.1:
      say: S レオ=leo は=TOPIC | P2 橋=bridge に=to | V2 着く=reach:着く | L2 やいなや=no-sooner 、 | P 川=river の=of 中=in に=at:〜に | O 小さな=small:小さな 手=hand を=OBJECT | V 見つけた=find>see 。
    story.2:
      say: M2 とっさに=instinctively | P2 凍えるような=icy 水=water に=into:〜に | V2 飛び込み=plunge+CONVERB 、 | M 必死に=fiercely | O 流れ=current-water と=with>against | V 闘った=fight 。
    story.3:
      say: V2 泳いで=swim 戻って=return+CONVERB>back | T 初めて=first-time>only+after 、 | V4 救助した=rescue | L4 の=NOMINALIZER が=SUBJECT | C3 大きな=large 人形=doll だった=be:だ+PAST | L3 と=QUOTATIVE>that-clause | V 気づいた=notice 。
      clauses: 3=O 4=S3
    story.4:
      say: S2 サラ=sara の=POSSESSIVE 幼い=small:幼い 娘=daughter が=SUBJECT | M2 泣きながら=cry+while>tear | V2 走って=run くる=come | L2 まで=until は=TOPIC 、 | C 滑稽な=ludicrous 状況=situation に=ADVERBIAL | V 思えた=seem:思える 。
    story.5:
      say: S2 この=this 子=child:子>she 、 | T2 一日中=all+day | O2 その=that 人形=doll を=OBJECT | V2 探していた=search | L2 から=because:〜から>so 、 | S あなた=you は=TOPIC | T もう=already>now | C この=this 子=child:子>her の=POSSESSIVE ヒーロー=hero-brave:ヒーロー>hero | V だ=be:だ | X よ=EMPHASIS 。
  questions:
    - レオが川から引き上げたのは何でしたか。 | 人形。 | 子ども。 | 犬。
    - この救助を一番喜んだのは誰でしたか。 | サラの娘。 | トムの妹。 | ミアの上司。

likeness:
  title: たとえ
  patterns:
    imagined-likeness:
      name: 想像上のことにたとえる
      shape: S+は まるで … V かのように V
      notes: as-if-with(かのように) plain-verb-with(かのように)
      forms:
        - 知っていた → 知っていたかのように
        - 部下だ → 部下であるかのように
    drawing-a-parallel:
      name: 二つを重ね合わせる
      shape: S+が … V ように 、 S+も … V
      notes: just-as-with(ように) just-as-with(のと同じように)
      forms:
        - 学んだ → 学んだように
        - 必要だ → 必要なように
  sentences:
    imagined-likeness.1:
      say: S 彼=he は=TOPIC | R 同僚=colleague に=to 、 | X2 [ まるで=as-if:まるで ] | C2 [ 自分の=own ] 部下=subordinate | V2 [ である=be:である ] | L2 かのように=as-if@as-if-with(かのように) | V 話します=talk:話す 。
      also:
        - (S R X2-C2-V2-L2) V
        - S X2 R C2 V2 L2 V
        - 彼は自分の同僚に、まるで部下であるかのように話します
        - 彼はまるで部下であるかのように、自分の同僚に話します
      not: である > だ / です / な @form-of-word(だ,である)
    imagined-likeness.2:
      say: S 彼女=she は=TOPIC 、 | X2 [ まるで=as-if:まるで ] | T2 最初=beginning から=from | O2 答え=answer-noun を=OBJECT | V2 知っていた=know | L2 かのように=as-if@as-if-with(かのように) 、 | M 得意げに=smugly | V ほほえみました=smile 。
      also: (S (X2 T2 O2)-V2-L2 M) V
      not: かのように > かように / のように / かのような @fixed-expression(かのように)
    imagined-likeness.3:
      say: M どうして=why:どうして 、 | S2 僕=i:僕 が=SUBJECT | O2 [ 何か=something ] 無神経な=insensitive こと=thing:こと を=OBJECT | V2 言った=say | L2 かのような=as-if@as-if-with(かのような) | Mb 目=eye>look で=with:〜で | V 見ている=look | X [ の=QUESTION+FAMILIAR ] ？
      clauses: 2=in-Mb
      also:
        - S2 O2 V2 L2 Mb 、 M V X
        - どうして、何か僕が無神経なことを言ったかのような目で見ているの
        - どうして、僕が無神経なことを何か言ったかのような目で見ているの
        - 何か僕が無神経なことを言ったかのような目で、どうして見ているの
    imagined-likeness.4:
      say: S 古い=old 洗濯機=washing-machine は=TOPIC 、 | X2 [ まるで=as-if:まるで ] | S2 電車=train が=SUBJECT | P2 台所=kitchen を=through:〜を | V2 通っている=pass | L2 かのように=as-if@as-if-with(かのように) | V ごうごうと鳴ります=rumble 。
      also:
        - (S X2-(S2 P2)-V2-L2) V
        - S 、 S2 X2 P2 V2 L2 V
    imagined-likeness.5:
      say: S [ 私たち=we は=TOPIC ] 、 | X2 [ まるで=as-if:まるで ] | S2 地球=planet:地球 の=of 資源=resource が=SUBJECT | C2 無限=limitless | V2 [ である=be:である ] | L2 かのように=as-if@as-if-with(かのように) | O 水=water を=OBJECT | V 使っています=use 。
      also:
        - (S (X2 S2)-C2-V2-L2 O) V
        - まるで地球の資源は無限であるかのように水を使っています
      not: である かのように > かのように である @linker-last / だ かのように / です かのように @form-of-word(だ,である)
    drawing-a-parallel.1:
      say: E2 ランナー=runner に=for:〜に | S2 持久力=stamina が=SUBJECT | C2 必要=necessary>need な=LINKER | L2 ように=just-as:〜ように@just-as-with(ように) 、 | E 作家=writer に=for:〜に は=TOPIC | S 忍耐力=patience が=SUBJECT | C 必要=necessary>need | V です=be>need 。
      also:
        - E 、 E2 S2 C2 L2 、 S C V
        - ランナーに持久力が必要なように、作家には忍耐力が必要だ
        - ランナーには持久力が必要なように、作家に忍耐力が必要です
        - ランナーに持久力が必要なように、作家に忍耐力が必要です
      not: な ように > ように @word-needed(な) / だ ように / で ように @modifier-linker(な)
    drawing-a-parallel.2:
      say: S2 歌=song が=SUBJECT | O2 思い出=memory-recollection を=OBJECT | V2 呼び起こす=evoke | L2 ように=just-as:〜ように@just-as-with(ように) 、 | E なじみのある=familiar におい=smell-noun に=in:〜に も=also | S その=that 力=strength>can が=SUBJECT | V あります=exist>can 。
      also: E 、 S2 O2 V2 L2 、 S V
    drawing-a-parallel.3:
      say: S2 寄生虫=parasite が=SUBJECT | O2 木=tree を=OBJECT | V2 弱らせる=weaken | L2 ように=just-as:〜ように@just-as-with(ように) 、 | S 偽り=deceit は=TOPIC | O 友情=friendship を=OBJECT | V 弱らせます=weaken 。
      also: S 、 S2 O2 V2 L2 、 O V
      not: 弱らせる ように > 弱らせる の ように @word-not-needed(の) / 弱らせて ように @plain-verb-with(ように) / ように 弱らせる @linker-last
    drawing-a-parallel.4:
      say: S2 私=i が=SUBJECT | M2 前任者=predecessor から=from | V2 学んだ=learn | L2 ように=just-as:〜ように@just-as-with(ように) 、 | S あなた=you も=also | M 私=i から=from | V 学ぶ=learn [ でしょう=PRESUMPTIVE ] 。
      also:
        - ((S2 M2)-V2-L2 S) M V
        - S2 M2 V2 L2 、 M S V
    drawing-a-parallel.5:
      say: S2 植物=plant が=SUBJECT | O2 光=light に=on:〜に | V2 頼る=rely | L2 の=NOMINALIZER と同じように=just-as@just-as-with(のと同じように) 、 | S 子ども=child は=TOPIC | M 安心感=reassurance を=OBJECT 求めて=ask-for>for | O 親=parent に=on:〜に | V 頼ります=rely 。
      also:
        - S 、 S2 O2 V2 L2 、 M O V
        - S2 O2 V2 L2 、 M S O V
        - (S2-O2-V2-L2 S) O M V
        - 植物が光に頼ると同じように、子どもは安心感を求めて親に頼ります
      not: 頼る の > 頼って の / 頼ら の @plain-verb-with(の) / 頼る な の @word-not-needed(な)
    story.1:
      say: S トム=tom の=POSSESSIVE 新しい=new 見習い=apprentice は=TOPIC 、 | X2 まるで=as-if:まるで | S2 世界=world が=SUBJECT | V2 終わった=end-verb | L2 かのように=as-if 、 | O 焦がした=burn ソース=sauce を=OBJECT | V じっと見ていました=stare 。
    story.2:
      say: S2 子ども=child が=SUBJECT | M2 転んで=fall:転ぶ | O2 歩き方=walk+way を=OBJECT | V2 覚える=learn:覚える | L2 ように=just-as:〜ように 、 | S 料理人=cook-noun も=also | M 失敗=mistake:失敗 を通して=through | V 学ぶ=learn んだ=EMPHASIS 。
    story.3:
      say: S トム=tom>he は=TOPIC | O2 真っ黒な=completely+black フライパン=frying-pan を=OBJECT | V2 取り出し=take-out+CONVERB 、 | C3 貴重な=precious 宝石=gem | V3 である=be:である | L3 かのように=as-if | V 掲げました=hold:掲げる 。
    story.4:
      say: T2 料理人=cook-noun として=as の=LINKER 初日=first+day に=on:〜に | O2 これ=this:これ を=OBJECT | V2 焦がして=burn+CONVERB 、 | S 消防士=firefighter が=SUBJECT | M 二回=twice も=EMPHASIS | V 来る=come はめになった=must:〜はめになる んだ=EMPHASIS 。
    story.5:
      say: S2 彼女=she は=TOPIC | V2 笑って=laugh やり直し=begin:やり直す+again+CONVERB 、 | T 今では=now | P コンロ=stove の=of 上=over に=at:〜に | S 黒い=black フライパン=frying-pan が=SUBJECT 二つ=two+CLASSIFIER | V 掛かっています=hang 。
  questions:
    - 見習いはなぜ落ち込んでいたのですか。 | ソースを焦がしたから。 | お皿を割ったから。 | トムに怒鳴られたから。
    - 古いフライパンをだめにしたのは誰でしたか。 | トム。 | オマル。 | ニーナ。

degrees:
  title: 程度
  patterns:
    even-less-likely:
      name: なおさら無理なことを言う
      shape:
        - … はおろか 、 … さえ V+ません
        - … V+ない のだから 、 まして … V+ません
      notes: let-alone-with(はおろか) fixed-pair(はおろか,さえ) let-alone-with(まして)
    correcting-an-impression:
      name: 誤った印象を正す
      shape:
        - … どころか 、 … V
        - … というより 、 むしろ … です
      notes: far-from-with(どころか) not-so-much-with(というより)
  sentences:
    even-less-likely.1:
      say: S オマル=omar は=TOPIC 、 | M 手の込んだ=elaborate 晩ご飯=dinner はおろか=let-alone@let-alone-with(はおろか) 、 | O 卵=egg さえ=even | Mb [ ろくに=barely:ろくに〜ない ] | V ゆでられません=boil+can+not 。
      also: (S M) (O Mb) V
      not: はおろか > をおろか / がおろか / のおろか @fixed-expression(はおろか)
    even-less-likely.2:
      say: M2 脚本=screenplay 全体=whole はおろか=let-alone@let-alone-with(はおろか) 、 | O2 あらすじ=synopsis を=OBJECT | V2 読む=read | S 時間=time さえ=even | V ありません=exist+not>have+not 。
      clauses: 2=in-S
      not: さえ ありません > さえ あります @negative-concord(はおろか) / に ありません / だけ ありません @fixed-pair(はおろか,さえ)
    even-less-likely.3:
      say: M 水辺=waterfront の=of 家=house はおろか=let-alone@let-alone-with(はおろか) 、 | O 郊外の=suburban アパート=apartment さえ=even | V 買えない=buy+can+not>afford+not | X [ よ=EMPHASIS ] 。
      notes: left-unsaid
    even-less-likely.4:
      say: S2 プロ=professional-noun でさえ=even | O2 これほど=so-degree:これほど>such の=LINKER 精度=precision は=TOPIC | V2 出せない=make:出す+can+not>work+can+not | L2 のだから=because:〜のだから 、 | X まして=let-alone:まして@let-alone-with(まして) | E 素人=amateur に=for:〜に は=TOPIC | C 無理=impossible:無理>let-alone | V です=be 。
      also:
        - (S2 O2) V2 L2 、 (X E) C V
        - (S2 O2) V2 L2 、 E C V ~X
    even-less-likely.5:
      say: S 彼=he は=TOPIC | O2 許しがたい=inexcusable 振る舞い=behavior を=OBJECT | V2 謝る=apologize | L2 こと=NOMINALIZER はおろか=let-alone@let-alone-with(はおろか) 、 | O 反省=remorse の=of 色=color>remorse さえ=even | V 見せませんでした=show+not 。
      also: O2 V2 L2 、 (S O) V
      not: こと はおろか > はおろか こと @word-after-noun(はおろか) / こと をおろか @fixed-expression(はおろか) / もの はおろか @word-for-this-sense(こと,もの)
    correcting-an-impression.1:
      say: S 村人たち=villager+PLURAL は=TOPIC | C2 敵対的=hostile | V2 [ である=be:である ] | L2 どころか=far-from@far-from-with(どころか) 、 | O [ 私たち=we を=OBJECT ] | P 食事=meal に=to | V 招待して=invite くれました=APPLICATIVE 。
      also: (S C2-V2-L2) (O P) V
      not: である どころか > です どころか @form-of-word(です,である) / である ところか @fixed-expression(どころか) / どころか である @linker-last
    correcting-an-impression.2:
      say: S この=this 指輪=ring の=of 価値=value は=TOPIC 、 | M 金銭的な=financial もの=thing というより=than:〜というより@not-so-much-with(というより) 、 | X [ むしろ=rather:むしろ ] | C 心情的な=sentimental:心情的 もの=thing | V です=be 。
      also: S X M C V
    correcting-an-impression.3:
      say: S こうした=such:こうした>this お役所的な=bureaucratic 手続き=procedure は=TOPIC 、 | O2 時間=time を=OBJECT | V2 節約する=save-economize | L2 どころか=far-from@far-from-with(どころか) 、 | O 仕事=work-noun を=OBJECT | M 著しく=enormously | V 複雑にしています=complicate 。
      also: (S O2-V2-L2) (O M) V
      not: 節約する > 節約して / 節約します @plain-verb-with(どころか) / 節約する の @word-not-needed(の)
    correcting-an-impression.4:
      say: S 彼女の=her 成功=success は=TOPIC 、 | M 運=luck というより=than:〜というより@not-so-much-with(というより) 、 | X [ むしろ=rather:むしろ ] | C 誠実な=conscientious 仕事=work-noun の=of 結果=result>come | V です=be>come 。
      also: S X M C V
      not: 運 というより > というより 運 @word-after-noun(というより) / 運 いうより / 運 をいうより @fixed-expression(というより)
    correcting-an-impression.5:
      say: S あなたの=your 本=book は=TOPIC | C2 表面的=superficial | L2 どころか=far-from@far-from-with(どころか) 、 | M 不正義=injustice について=about | O 深い=profound 問い=question:問い を=OBJECT | V 提起しています=raise-question 。
      also: (S C2-L2) (M O) V
    story.1:
      say: T 初めて=first-time>first の=LINKER 公開=public 講演=lecture を前に=before 、 | S ニーナ=nina は=TOPIC | V2 寝る=sleep | L2 こと=NOMINALIZER はおろか=let-alone 、 | V リラックスする=relax こと=NOMINALIZER さえ=even できませんでした=can+not 。
    story.2:
      say: V2 話す=speak | L2 こと=NOMINALIZER というより=than:〜というより 、 | S あの=that:あの 風変わりな=eccentric 教授=professor の=POSSESSIVE 質問=question が=SUBJECT | C 怖い=afraid の=EMPHASIS 。
    story.3:
      say: X@comment-first 困ったことに=dismay:困ったことに 、 | S 教授=professor は=TOPIC | T2 講演=lecture の間ずっと=throughout | V2 顔をしかめ=frown+CONVERB 、 | T それから=then | O 手=hand を=OBJECT | V 挙げました=raise:挙げる 。
    story.4:
      say: S 教授=professor>he は=TOPIC | O2 研究=research を=OBJECT | V2 批判する=criticize | L2 どころか=far-from 、 | C3 洞察に富む=insightful と=QUOTATIVE | V3 評し=call-name:評する+CONVERB 、 | O 協力=collaboration>collaborate を=OBJECT | V 申し出ました=offer 。
    story.5:
      say: V2 顔をしかめていた=frown | L2 の=NOMINALIZER は=TOPIC 、 | X3 ただ=simply>only | P3 電車=train に=on:〜に | O3 眼鏡=glasses を=OBJECT | V3 置き忘れた=misplace>leave-behind | L3 から=because:〜から | V でした=be+PAST 。
      clauses: 2=S 3=C
  questions:
    - 教授は何を申し出ましたか。 | ニーナと一緒に研究すること。 | 講演を出版すること。 | 間違いを直すこと。
    - 教授はなぜ顔をしかめていたのですか。 | 眼鏡がなかったから。 | よく聞こえなかったから。 | 頭が痛かったから。
