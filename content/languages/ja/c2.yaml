understatement:
  title: 控えめな表現
  patterns:
    double-negative:
      name: 逆を否定して肯定する
      shape:
        - … V+ない わけ ではありません
        - S+は C ではありません
      notes: double-negative partial-denial-with(わけではない)
      forms:
        - ある → ないわけではない
        - 可能だ → 不可能ではない
    dry-irony:
      name: さらりと皮肉を言う
      shape:
        - S+は C とは 言いがたい
        - S+は C とは 程遠い
      notes: understatement-with(とは言いがたい) understatement-with(とは程遠い)
      forms: 言います → 言いがたい
  sentences:
    double-negative.1:
      say: T2 この=this 時期=times-period>time+year [ に=at:〜に ] | S2 価格=price:価格 が=SUBJECT | V2 変動する=fluctuate | L2 の=NOMINALIZER は=TOPIC 、 | C 珍しい=unusual こと=thing:こと | V ではありません=be+not@understatement-with(珍しいことではない) 。
      clauses: 2=S
      also: S2 T2 V2 L2 、 C V
      not: 珍しい こと > 珍しく こと @form-needed(ATTRIBUTIVE) / 珍しい な こと @word-not-needed(な) / 珍しい の こと @word-not-needed(の)
    double-negative.2:
      say: P2 ご提案=proposal+HONORIFIC に=in:〜に は=TOPIC | S2 見るべき点=merit が=SUBJECT | V2 ない=exist+not>without わけではありません=be+not@double-negative | L2 が=but:〜が 、 | S もっと=more 現実的な=realistic 予算=budget が=SUBJECT | C 必要=necessary>need | V です=be>need 。
      also:
        - ご提案に見るべき点がないわけではありませんが、もっと現実的な予算が必要です
        - ご提案は見るべき点がないわけではありませんが、もっと現実的な予算が必要です
        - 見るべき点がないわけではありませんが、ご提案にはもっと現実的な予算が必要です
        - ご提案に見るべき点はないわけではありませんが、もっと現実的な予算が必要です
      not: ない > なくて / ありません @plain-verb-with(わけ) / ない な @word-not-needed(な)
    double-negative.3:
      say: S 両家=both+family の=of 和解=reconciliation は=TOPIC 、 | T 今=now でも=even:〜でも | C 不可能=impossible | V ではありません=be+not@double-negative 。
      also: T S C V
    double-negative.4:
      say: S [ 私=i は=TOPIC ] | M2 学生=student 時代=times-period:時代>year に=to | O2 懐かしさ=nostalgia を=OBJECT | V2 感じない=feel+not | L2 とは=QUOTATIVE>that-clause | V 言えません=say+can+not@double-negative 。
      clauses: 2=O
      also:
        - (S (M2 O2)-V2-L2) V
        - 学生時代には懐かしさを感じないとは言えません
        - 学生時代に懐かしさは感じないとは言えません
    double-negative.5:
      say: S [ 私たち=we も=also ] 、 | O これほど=so-degree:これほど>such 過酷な=arduous 旅=journey の=of リスク=risk を=OBJECT | V 認識していない=unaware わけではありません=be+not@double-negative 。
      also:
        - O S V
        - 私たち、これほど過酷な旅のリスクを認識していないわけではありません
      not: 認識していない > 認識していません / 認識していなくて @plain-verb-with(わけ) / 認識していない だ @word-not-needed(だ)
    dry-irony.1:
      say: T2 一週間=one+week で=in:〜で | O2 傘=umbrella を=OBJECT | M2 三本=three+CLASSIFIER [ も=EMPHASIS ] | V2 なくす=lose | L2 の=NOMINALIZER は=TOPIC 、 | C 完全無欠の=infallible 記憶力=memory の=of 証明=proof とは=QUOTATIVE | V 言いがたい=hardly-ironic@understatement-with(とは言いがたい) 。
      clauses: 2=S
      also:
        - (T2 O2 M2) V2 L2 、 C V
        - 一週間で傘三本をなくすのは、完全無欠の記憶力の証明とは言いがたい
      not: 言いがたい > 言うがたい / 言ってがたい / 言わがたい @verb-form-before(がたい,STEM)
    dry-irony.2:
      say: P2 空港=airport と=and:〜と 高速道路=highway の=of 間=between に=at:〜に | V2 ある=exist>between | S [ 私たちの=our ] ホテル=hotel は=TOPIC 、 | M 閑静=tranquil とは=from:〜とは | C 程遠い=anything-but@understatement-with(とは程遠い) もの=thing | V でした=be+PAST 。
      clauses: 2=in-S
      also:
        - 高速道路と空港の間にある私たちのホテルは、閑静とは程遠いものでした
        - 私たちの、空港と高速道路の間にあるホテルは、閑静とは程遠いものでした
    dry-irony.3:
      say: M [ この=this ] メッセージ=message からすると=judging-by 、 | S 簡潔さ=brevity は=TOPIC | C [ あなたの=your ] 一番=most>great-degree の=LINKER 長所=strong-point とは=QUOTATIVE | V 言いがたい=hardly-ironic>be+not+exactly@understatement-with(とは言いがたい) | X [ ね=SOFTENER ] 。
      also:
        - S 、 M C V X
        - あなたのメッセージからすると、簡潔さは一番の長所とは言いがたいね
        - このメッセージからすると、あなたの一番の長所は簡潔さとは言いがたいね
        - あなたのこのメッセージからすると、簡潔さは一番の長所とは言いがたいね
        - あなたのメッセージからすると、一番の長所は簡潔さとは言いがたいね
    dry-irony.4:
      say: S にんじん=carrot 二本=two+CLASSIFIER と=and:〜と 冷たい=cold じゃがいも=potato は=TOPIC 、 | C 豪勢な=opulent 晩ご飯=dinner とは=QUOTATIVE | V 言いがたい=hardly-ironic@understatement-with(とは言いがたい) 。
      also: 冷たいじゃがいもとにんじん二本は、豪勢な晩ご飯とは言いがたい
      not: とは 言いがたい > には 言いがたい / へ 言いがたい @fixed-expression(とは言いがたい) / とは 言うがたい @verb-form-before(がたい,STEM)
    dry-irony.5:
      say: S 専門用語=jargon だらけ=full:〜だらけ の=LINKER 彼女の=her 説明=explanation は=TOPIC 、 | X [ お世辞にも=flattery+even>anything-but@understatement-with(お世辞にも) ] | C2 初心者=beginner の=POSSESSIVE 助け=help-noun:助け に=to | V2 なる=become>helpful | L2 とは=QUOTATIVE | V 言えませんでした=say+can+not>be+anything-but 。
      clauses: 2=C
      also:
        - S 、 C2 V2 L2 X V
        - 彼女の専門用語だらけの説明は、お世辞にも初心者の助けになるとは言えませんでした
        - 彼女の専門用語だらけの説明は、初心者の助けになるとはお世辞にも言えませんでした
        - 専門用語だらけの彼女の説明は、お世辞にも初心者の助けとは言えませんでした
      not: 言えませんでした > 言えました @negative-concord(お世辞にも) / 言えないでした / 言えませんだった @past-negation-with(ませんでした)
    story.1:
      say: T 何時間=hour+PLURAL も=EMPHASIS の=LINKER 丹念な=painstaking 作業=work-noun:作業 の末に=after:〜の末に 、 | S オマル=omar は=TOPIC | R サラ=sara に=to | O 真っ黒な=completely+black 誕生日=birthday ケーキ=cake を=OBJECT | V 出した=serve 。
    story.2:
      say: C2 傑作=masterpiece とは=QUOTATIVE | V2 言いがたい=hardly-ironic | L2 けど=but:〜けど 、 | A 真ん中=middle は=TOPIC | M まったく=wholly>entirely | S 味=flavor が=SUBJECT | V ない=exist+not>without わけじゃない=be+not | X ね=SOFTENER 。
    story.3:
      say: S2 憤慨した=indignant オマル=omar が=SUBJECT | O2 一切れ=slice | V2 切ろう=cut+VOLITIONAL とする=try | L2 と=when-link:と>and 、 | S ナイフ=knife が=SUBJECT | V 折れた=break-intransitive 。
    story.4:
      say: T そこへ=then:そこへ 、 | S3 サラ=sara が=SUBJECT | T3 一週間前=one+week+beforehand に=at:〜に | V3 注文しておいた=order | O2 非の打ちどころのない=impeccable ケーキ=cake を=OBJECT | V2 持って=hold+CONVERB>with 、 | S トム=tom が=SUBJECT | V 現れた=appear>arrive 。
      clauses: 3=in-O2
    story.5:
      say: X@address-first あなた=you>dear 、 | S2 結婚生活=marriage も=also | C2 十年=ten+year に=to | V2 なれば=become+if>after 、 | S この=this 惨事=calamity も=also | C まったく=wholly 予想外=unexpected | V ではなかった=be+not | Xb よ=EMPHASIS 。
  questions:
    - オマルが一切れ切ろうとしたとき、何が起こりましたか。 | ナイフが折れた。 | お皿が落ちた。 | 指をけがした。
    - トムはなぜケーキを持ってきたのですか。 | サラが注文していたから。 | オマルが助けを求めたから。 | レストランで余っていたから。

speeches:
  title: スピーチ
  patterns:
    rhetorical-question:
      name: 答えを求めずに問いかける
      shape:
        - … が いる でしょう か
        - どうして … V でしょう か
        - … 何 の 役に立つ だろう か
      notes: rhetorical-question plain-verb-with(でしょう)
      forms:
        - いません → いるでしょうか
        - 名乗れません → どうして名乗れるでしょうか
    balanced-opposites:
      name: 対になるものを並べる
      shape:
        - S+は … V 、 S+は … V
        - … ため ではなく 、 … ために V
      notes: parallel-halves converb-before-main
      forms:
        - 学ぶ → 学び、
        - はかない → はかなく、
  sentences:
    rhetorical-question.1:
      say: P 私たち=we の中に=among:〜の中に 、 | O3 難しい=difficult 課題=task を=OBJECT | V3 先延ばしにする=postpone:先延ばしにする | O2 誘惑=temptation に=to | V2 屈した=succumb+PAST こと=NOMINALIZER の=SUBJECT ない=exist+not>never | S 人=person>who が=SUBJECT | V いる=exist:いる>who でしょう=PRESUMPTIVE@rhetorical-question | X か=QUESTION 。
      clauses: 2=in-S 3=in-O2
      also: O3 V3 O2 V2 S 、 P V X
      not: いる > い / いて @plain-verb-with(でしょう) / いる だ @word-not-needed(だ)
    rhetorical-question.2:
      say: V3 受け継いだ=inherit | O2 もの=thing>everything を=OBJECT | M2 すべて=all>everything | V2 浪費したら=squander+if 、 | S 後世=posterity [ の=of 人々=people ] は=TOPIC | O 私たち=we を=OBJECT | M どう=how>what | V 思う=think でしょう=PRESUMPTIVE@rhetorical-question | X [ か=QUESTION ] 。
      clauses: 3=in-O2
      also:
        - (V3-O2-M2-V2 S) O M V X
        - V3 O2 M2 V2 、 O S M V X
        - 受け継いだものすべてを浪費したら、後世の人々は私たちをどう思うでしょうか
        - 後世の人々は、受け継いだものすべてを浪費したら、私たちをどう思うでしょうか
        - V3 O2 M2 V2 、 S M O V X
    rhetorical-question.3:
      say: O3 仕事=work-noun を=OBJECT | V3 やり遂げる=manage>finish | S2 粘り強さ=tenacity が=SUBJECT | V2 なければ=exist+not+if>without 、 | S 大きな=great-degree 才能=talent が=SUBJECT | M 何{なん}=what の=of | V 役に立つ=useful:役に立つ>use-benefit だろう=PRESUMPTIVE@rhetorical-question | X か=QUESTION 。
      clauses: 3=in-S2
      also:
        - S 、 O3 V3 S2 V2 M V X
        - 仕事をやり遂げる粘り強さがなければ、大きな才能が何の役に立つだろう
        - 仕事をやり遂げる粘り強さがなければ、大きな才能が何の役に立ちますか
        - 仕事をやり遂げる粘り強さがなければ、大きな才能が何の役に立つか
      not: 役に立つ > 役に立って / 役に立ちます @plain-verb-with(だろう) / 役に立つ な @word-not-needed(な)
    rhetorical-question.4:
      say: O2 そのような=such 冷酷な=callous 振る舞い=behavior を=OBJECT | V2 容認して=condone おきながら=nevertheless:〜ておきながら 、 | M どうして=how:どうして | O 医者=doctor を=OBJECT | V 名乗れる=call-name:名乗る+self+can でしょう=PRESUMPTIVE@rhetorical-question | X [ か=QUESTION ] 。
      also:
        - M 、 O2 V2 O V X
        - O2 V2 、 O M V X
        - そのような冷酷な振る舞いを容認して、どうして医者を名乗れるでしょうか
        - どうしてそのような冷酷な振る舞いを容認して、医者を名乗れるでしょうか
      not: 名乗れる > 名乗れて / 名乗れ @plain-verb-with(でしょう) / 名乗れる だ @word-not-needed(だ)
    rhetorical-question.5:
      say: S 皆さん=you-plural:皆さん は=TOPIC 、 | S2 きれいな=clean:きれい 水=water が=SUBJECT | C2 ほか=other と=with 同じ=same>like-similar 商品=commodity | V2 にすぎない=only:〜にすぎない+be | L2 と=QUOTATIVE>that-clause 、 | M 本当に=really | V 信じている=believe のです=EMPHASIS@rhetorical-question | X か=QUESTION 。
      clauses: 2=O
      also:
        - (S S2-C2-V2-L2 M) V X
        - (S2-C2-V2-L2 M) V X ~S
        - きれいな水はほかと同じ商品にすぎないと、本当に信じているのですか
        - 本当に、きれいな水はほかと同じ商品にすぎないと信じているのですか
        - 皆さん、きれいな水はほかと同じ商品にすぎないと、本当に信じているのですか
        - 皆さん、本当にきれいな水はほかと同じ商品にすぎないと信じているのですか
        - 皆さん、きれいな水がほかと同じ商品にすぎないと、本当に信じているのですか
        - 皆さん、本当にきれいな水がほかと同じ商品にすぎないと信じているのですか
    balanced-opposites.1:
      say: S 信頼=trust-noun は=TOPIC | T2 長年=many+year かけて=during:〜かけて | V2 築かれる=build+PASSIVE | L2 が=but:〜が@parallel-halves 、 | T 数秒=a-few+second-time で=in:〜で | V 失われる=lose:失う+PASSIVE 。
      also:
        - T2 S V2 L2 、 T V
        - T2 V2 L2 、 S T V
        - 信頼は長年かけて築かれて、数秒で失われる
      not: 築かれる が > が 築かれる @linker-last / 築かれて が @plain-verb-with(が) / 築きられる が @form-of-word(築く,築かれる)
    balanced-opposites.2:
      say: S2 名声=fame は=TOPIC | C2 騒がしく=loud はかない=ephemeral | L2 が=but:〜が>whereas@parallel-halves 、 | S 真の=genuine 友情=friendship は=CONTRAST | C 静かで=quiet+and | V 長く続く=lasting 。
      also: 真の友情は静かで長く続くが、名声は騒がしくはかない
    balanced-opposites.3:
      say: S [ 私たち=we は=TOPIC ] 、 | O2 過去=past-noun を=OBJECT | V2 嘆く=lament | L2 ため=so-that ではなく=but-rather@parallel-halves 、 | O3 未来=future に=for:〜に | V3 備える=prepare:備える | L3 ために=so-that | V 来ました=come 。
      also:
        - O2 V2 L2 、 (O3-V3-L3 S) V
        - 私たちは、過去を嘆くためにではなく、未来に備えるため来ました
      not: 嘆く > 嘆いて / 嘆き @plain-verb-with(ため) / 嘆く な @word-not-needed(な)
    balanced-opposites.4:
      say: S [ 私=i は=TOPIC ] | P2 孤独=solitude の中で=in | O2 自分=self を=OBJECT 知る=know>understand こと=NOMINALIZER を=OBJECT | V2 学び=learn+CONVERB@parallel-halves 、 | P 交わり=companionship の中で=in | O 他者=other:他者 を=OBJECT 知る=know>understand こと=NOMINALIZER を=OBJECT | V 学んだ=learn 。
      also:
        - P2 S O2 V2 、 P O V
        - P2 O2 V2 、 P S O V
        - S P O V2 、 P2 O2 V
    balanced-opposites.5:
      say: S3 新しい=new 友人=friend:友人 が=SUBJECT | V3 できる=appear:できる>with | L3 たびに=every:〜たびに 、 | S2 [ 私たちの=our ] 悲しみ=sorrow は=CONTRAST | V2 薄らぎ=diminish+CONVERB@parallel-halves 、 | S 喜び=joy は=CONTRAST | V 増します=multiply 。
      also: S2 S3 V3 L3 V2 、 S V
      not: 薄らぎ > 薄らぎて / 薄らいて / 薄らぐで @linking-verb-form(薄らぎ)
    story.1:
      say: S2 町=town が=SUBJECT | O2 荒れ果てた=derelict 古い=old 橋=bridge の=of 取り壊し=demolition>demolish を=OBJECT | V2 計画した=plan-verb | L2 ため=because:〜ため>so 、 | S シルバさん=mr-silva は=TOPIC | V3 発言しよう=speak:発言する+VOLITIONAL | L3 と=so-that:〜ようと | V 立ち上がった=stand-up 。
    story.2:
      say: T2 子ども=child の=LINKER ころ=when-link:〜ころ 、 | P2 あの=that:あの 橋=bridge で=at | O2 釣り=fish-verb を=OBJECT | V2 覚えなかった=learn:覚える+not | S 人=person>which が=SUBJECT 、 | P 皆さん=you-plural:皆さん の中に=among:〜の中に | V いる=exist:いる でしょう=PRESUMPTIVE | X か=QUESTION 。
      clauses: 2=in-S
    story.3:
      say: O2 若いころ=youth の=LINKER 私たち=we を=OBJECT | V2 支えて=support くれた=APPLICATIVE | O 橋=bridge>it を=OBJECT 、 | T その=its 老年=old-age に=in:〜に は=TOPIC | S 私たち=we が=SUBJECT | V 支えなければ=support+not+if なりません=must 。
      clauses: 2=in-O
    story.4:
      say: T 割れんばかりの=resounding 拍手=applause の=of あと=after 、 | M2 修理=repair-noun の=of 計画=plan>plan-verb に=for:〜に | T2 どのくらい=how-long | V2 かかる=take-time | L2 のか=QUESTION と=QUOTATIVE 、 | S 誰か=someone が=SUBJECT | V 尋ねた=ask 。
      clauses: 2=O
    story.5:
      say: S シルバさん=mr-silva は=TOPIC | P かばん=bag から=from 、 | T2 二十年前=twenty+year+earlier に=at:〜に | V2 仕上げていた=finish:仕上げる | O 緻密な=meticulous 設計図=technical-drawing を=OBJECT | V 取り出した=take-out>take 。
      clauses: 2=in-O
  questions:
    - シルバさんは聴衆に何を思い出させましたか。 | 釣りを覚えたこと。 | 歩いて通学したこと。 | 大洪水のこと。
    - かばんには何が入っていましたか。 | 修理の設計図。 | 奥さんの写真。 | 橋の石。

contracts:
  title: 契約
  patterns:
    rights-and-duties:
      name: 権利と義務を述べる
      shape:
        - S+は … V 権利 を 有する
        - S+は … V 義務 を 負う
        - S+は … V ものとする
      notes: formal-right-with(権利を有する) formal-duty-with(義務を負う) formal-duty-with(ものとする)
    remote-condition:
      name: 万一の場合を定める
      shape: 万一 … V+た 場合 は 、 … V
      notes: remote-condition-with(万一) condition-with(場合)
      forms:
        - 生じる → 生じた場合
        - 履行しない → 履行しなかった場合
  sentences:
    rights-and-duties.1:
      say: S 借主=tenant は=TOPIC 、 | O3 庭=garden を=OBJECT | V3 使用する=use:使用する | O2 権利=right-entitlement>entitled を=OBJECT | V2 有し=have:有する+CONVERB>entitled@formal-right-with(権利を有する) 、 | O4 [ これ=this:これ>it を=OBJECT ] | V4 維持する=maintain | O 義務=duty>obliged を=OBJECT | V 負う=obliged@formal-duty-with(義務を負う) 。
      clauses: 3=in-O2 4=in-O
      not: 使用する > 使用します / 使用して @relative-by-verb-form(使用する) / 使用する の @word-not-needed(の)
    rights-and-duties.2:
      say: S すべて=all の=LINKER 従業員=employee:従業員 は=TOPIC 、 | O 実験室=laboratory の=of 厳格な=stringent 安全=safety 規則=rule を=OBJECT | V 遵守する=adhere ものとする=must:〜ものとする>require@formal-duty-with(ものとする) 。
      also:
        - O S V
        - 従業員はすべて、実験室の厳格な安全規則を遵守するものとする
        - すべての従業員は、厳格な実験室の安全規則を遵守するものとする
        - 従業員すべては、実験室の厳格な安全規則を遵守するものとする
        - 従業員はすべて、厳格な実験室の安全規則を遵守するものとする
        - 従業員のすべては、実験室の厳格な安全規則を遵守するものとする
      not: 遵守する > 遵守して / 遵守します @plain-verb-with(ものとする) / 遵守する な @word-not-needed(な)
    rights-and-duties.3:
      say: S 契約=contract は=TOPIC 、 | S2 [ 当社=our+company>we が=SUBJECT ] | O2 各=every:各 請求書=invoice を=OBJECT | T2 三十日=thirty+day 以内に=within | V2 支払わなければ=pay:支払う+not+if ならない=must@formal-duty-with(なければならない) | L2 と=QUOTATIVE>that-clause | V 定めています=stipulate 。
      clauses: 2=O
      also: (S (S2 O2 T2)-V2-L2) V
    rights-and-duties.4:
      say: S [ あなた=you は=TOPIC ] | M 唯一の=sole 相続人=beneficiary として=as 、 | O2 相続=inheritance:相続 を=OBJECT | V2 承認=accept:承認する または=or 放棄=refuse:放棄する する=do | O 権利=right-entitlement を=OBJECT | V 有します=have:有する@formal-right-with(権利を有する) 。
      clauses: 2=in-O
      also:
        - M 、 S O2 V2 O V
        - あなたは唯一の相続人として、相続を放棄または承認する権利を有します
        - 唯一の相続人として、あなたは相続を放棄または承認する権利を有します
    rights-and-duties.5:
      say: S2 各=every:各 参加者=participant は=TOPIC | O2 匿名性=anonymity の=of 権利=right-entitlement を=OBJECT | V2 有し=have:有する+CONVERB 、 | S 研究者=researcher は=TOPIC | O3 [ これ=this:これ>it を=OBJECT ] | V3 保護する=protect:保護する | O 義務=duty を=OBJECT | V 負う=have:負う@formal-duty-with(義務を負う) 。
      clauses: 3=in-O
      also: S2 O2 V2 、 O3 V3 O S V
      not: 義務 を 負う > 義務 に 負う / 義務 で 負う @object-marker(を) / 義務 を する @fixed-expression(義務を負う)
    remote-condition.1:
      say: L2 [ 万一=if:万一@remote-condition-with(万一) ] 、 | S2 いずれかの=any:いずれかの 当事者=party-contract が=SUBJECT | O2 契約上の=contractual 義務=obligation を=OBJECT | V2 履行しなかった=fulfill+not | L2b 場合=case>if 、 | S 本契約=this+contract>agreement は=TOPIC | T 直ちに=immediately:直ちに | V 終了する=end-verb:終了する 。
      also:
        - ((L2 S2)-O2-V2-L2b S) T V / (L2 S2) O2 V2 L2b 、 T S V
        - 万一、いずれかの当事者が契約上の義務を履行しなかったら、本契約は直ちに終了する
      not: 履行しなかった > 履行しなかったら / 履行しなくて @relative-by-verb-form(しなかった) / 履行しなかった の @word-not-needed(の)
    remote-condition.2:
      say: L2 [ 万一=if:万一@remote-condition-with(万一) ] 、 | O2 ローン=loan を=OBJECT | T2 期日どおりに=on-time:期日どおりに | V2 返済しなかった=repay+not | L2b 場合=case>if [ は=TOPIC ] 、 | S 追加の=additional 利息=interest-money が=SUBJECT | V 発生します=accrue 。
      also: (L2 O2 T2) V2 L2b 、 S V
    remote-condition.3:
      say: L2 万一=if:万一>unlikely@remote-condition-with(万一) | S2 紛争=dispute が=SUBJECT | V2 生じた=arise>case | L2b 場合=case [ は=TOPIC ] 、 | S 独立した=independent 専門家=expert が=SUBJECT | V 調停する=mediate 。
      also:
        - S2 L2 V2 L2b 、 S V
        - 万一紛争が生じたら、独立した専門家が調停する
      not: 生じた 場合 > 生じたら 場合 / 生じて 場合 @relative-by-verb-form(生じた) / 場合 生じた @linker-last
    remote-condition.4:
      say: L2 [ 万一=if:万一@remote-condition-with(万一) ] 、 | M2 絵画=painting の=of 真正性=authenticity について=about | S2 疑い=doubt-noun が=SUBJECT | V2 生じた=arise | L2b 場合=case>if [ は=TOPIC ] 、 | O 全額=whole+price [ を=OBJECT ] | V 返金いたします=refund-verb+HUMBLE 。
      also: (L2 M2 S2) V2 L2b 、 O V
    remote-condition.5:
      say: L2 [ 万一=if:万一@remote-condition-with(万一) ] 、 | S2 買主=buyer が=SUBJECT | P2 売買=sale から=from | V2 手を引いた=withdraw | L2b 場合=case>if 、 | S 手付金=deposit は=TOPIC | M 確定的に=irrevocably | V 没収される=forfeit 。
      also:
        - (L2 S2) P2 V2 L2b 、 (S M) V
        - S 、 L2 S2 P2 V2 L2b 、 M V
        - 万一、買主が売買から手を引けば、手付金は確定的に没収される
      not: 手を引いた > 手を引けば / 手を引いて @relative-by-verb-form(引いた) / 手を引いた な @word-not-needed(な)
    story.1:
      say: S シルバさん=mr-silva は=TOPIC | O2 猫=cat を=OBJECT | V2 預ける=leave-behind:預ける | L2 に先立ち=before:〜に先立ち 、 | R ミア=mia に=to | O 詳細な=detailed 契約書=contract:契約書 を=OBJECT | V 手渡した=hand-verb 。
    story.2:
      say: S2 猫=cat は=TOPIC | O2 ソファ=sofa の=of 使用権=use+right-entitlement を=OBJECT | V2 有し=have:有する+CONVERB>entitled 、 | S あなた=you は=TOPIC | T3 五時=five+oclock に=at:〜に | O3 朝食=breakfast:朝食 を=OBJECT | V3 出す=serve | O 義務=duty>obliged を=OBJECT | V 負います=obliged 。
      clauses: 3=in-O
    story.3:
      say: L2 万一=if:万一 | O2 起床=wake-up:起床する を=OBJECT | V2 怠った=fail-to | L2b 場合=case>if 、 | S 猫=cat は=TOPIC | M 遅滞なく=delay:遅滞+without | O 不服=grievance を=OBJECT | V 表明します=express 。
    story.4:
      say: S ミア=mia は=TOPIC | M2 まじめに=diligently | V2 従い=obey+CONVERB 、 | T まる=whole:まる 一週間=one+week 、 | Tb 一度も=never | V 遅刻しなかった=late:遅刻する+not 。
    story.5:
      say: S2 シルバさん=mr-silva が=SUBJECT | V2 戻る=return | L2 と=when-link:と 、 | S 仰天した=astonished ミア=mia>her の=POSSESSIVE クライアントたち=client+PLURAL は=TOPIC 、 | O3 契約=contract を=OBJECT | V3 延長して=prolong ほしい=want | L3 と=QUOTATIVE | V 懇願した=beg 。
      clauses: 3=O
  questions:
    - 契約はミアに何を義務づけていましたか。 | 五時に朝食を出すこと。 | 庭に水をやること。 | 毎晩電話すること。
    - クライアントたちはなぜ契約の継続を望んだのですか。 | ミアがついに時間を守ったから。 | ミアが値下げをしたから。 | 猫と遊ぶのが好きだったから。

research:
  title: 研究
  patterns:
    to-what-extent:
      name: どの程度当てはまるかを言う
      shape:
        - S+が どの 程度 V か を V
        - … V 限り において C である
      notes: extent-with(どの程度) indirect-question-with(か) extent-with(限りにおいて)
    denying-an-inference:
      name: 早まった結論を退ける
      shape:
        - … V からといって 、 … とは 限らない
        - … V からといって 、 … V わけではない
      notes: deny-inference-with(からといって) negative-concord(からといって)
  sentences:
    to-what-extent.1:
      say: S [ この=this ] 研究=study-noun は=TOPIC 、 | S2 睡眠=sleep-noun 不足{ぶそく}=lack-noun が=SUBJECT | O2 認知=cognitive 能力=ability に=to | M2 どの=which 程度=extent@extent-with(どの程度) | V2 影響する=affect | L2 か=QUESTION [ を=OBJECT ] | V 調査する=examine 。
      clauses: 2=O
      also: (S (S2 O2 M2)-V2-L2) V
      not: 影響する か > 影響する @word-needed(か) / 影響する かどうか @word-for-this-sense(か,かどうか) / 影響して か @plain-verb-with(か)
    to-what-extent.2:
      say: S2 騒音=noise:騒音 が=SUBJECT | O2 クジラ=whale [ 同士=each-other:〜同士>between ] の=of 意思疎通=communication を=OBJECT | M2 どの=which 程度=extent@extent-with(どの程度) | V2 妨げる=hinder | L2 か=QUESTION [ は=TOPIC ] 、 | T まだ=yet | V わかっていません=know:わかる+not 。
      clauses: 2=S
      also: ((S2 O2 M2)-V2-L2 T) V
      not: どの 程度 > どれ 程度 @word-for-this-sense(どの,どれ) / どう 程度 @word-for-this-sense(どの,どう) / 程度 どの @word-before-noun(どの)
    to-what-extent.3:
      say: S 仮説=hypothesis は=TOPIC 、 | V2 検証できる=test-verb+can | L2 限り=extent:限り@extent-with(限りにおいて) [ において=in:〜において のみ=only:〜のみ ] | C 有用=useful | V である=be:である 。
      also:
        - V2 L2 、 S C V
        - 仮説は、検証できる限りにおいて有用である
        - 検証できる限りにおいて、仮説は有用である
    to-what-extent.4:
      say: S [ 私=i は=TOPIC ] 、 | S2 自分の=own 先入観=preconception が=SUBJECT | O2 結果=result を=OBJECT | M2 どれほど=how-much:どれほど>degree@extent-with(どれほど) | V2 ゆがめ=skew うる=can:〜うる | L2 か=QUESTION [ を=OBJECT ] | V 過小評価していました=underestimate 。
      clauses: 2=O
      also: (S (S2 O2 M2)-V2-L2) V
      not: ゆがめ うる > ゆがめる うる / ゆがめて うる @verb-form-before(うる,STEM) / ゆがみ うる @transitive-pair(ゆがむ,ゆがめる)
    to-what-extent.5:
      say: S 予報=forecast:予報 の=of 正確さ=accuracy は=TOPIC 、 | O 現地の=local:現地の 気象=meteorological データ=data に=on:〜に | M どの=which 程度=extent@extent-with(どの程度) | V 依存しています=depend | X か=QUESTION 。
      also: (S O M) V X
    denying-an-inference.1:
      say: P2 二つ=two+CLASSIFIER の=LINKER 事柄=thing:事柄 に=in:〜に | S2 相関関係=correlation が=SUBJECT | V2 ある=exist>correlation | L2 からといって=because:〜からといって@deny-inference-with(からといって) 、 | S3 一方=one:一方 が=SUBJECT | O3 他方=other:他方 を=OBJECT | V3 引き起こす=cause | L3 とは=QUOTATIVE>that-clause | V 限らない=necessarily:〜とは限らない+not>mean+not 。
      clauses: 3=C
      also: (P2 S2) V2 L2 、 (S3 O3) V3 L3 V
      not: 限らない > 限る @negative-concord(からといって) / 限るない / 限れなくて @form-of-word(限る,限らない)
    denying-an-inference.2:
      say: S2 高名な=eminent 教授=professor が=SUBJECT | V2 支持している=support:支持する | L2 からといって=because:〜からといって@deny-inference-with(からといって) 、 | S [ その=that ] 理論=theory が=SUBJECT | C 正しい=correct | V わけではない=be+not>mean+not 。
      also: S 、 S2 V2 L2 C V
      not: からといって > だからといって @word-not-needed(だ) / のでといって / からいって @fixed-expression(からといって)
    denying-an-inference.3:
      say: S2 [ その=that ] 変化=change-noun は=TOPIC | V2 ほとんど=almost 感知できません=imperceptible | L2 が=but:〜が 、 | L@correlative-opens-main(だからといって) [ だからといって=so:だからといって@deny-inference-with(だからといって) ] | V3 無視して=ignore いい=may-allowed>can | V ことにはなりません=follow-logically+not 。
      clauses: 3=C
    denying-an-inference.4:
      say: S2 これらの=this:これらの 遺物=artifact が=SUBJECT | P2 ここ=here で=at | V2 見つかった=find:見つかる | L2 からといって=because:〜からといって@deny-inference-with(からといって) 、 | P3 ここ=here で=at | V3 作られた=make+PASSIVE | L3 [ という=that-clause ] | C 証明=proof>prove に=to は=CONTRAST | V ならない=become+not>prove+not 。
      clauses: 3=in-C
      also:
        - P2 S2 V2 L2 、 P3 V3 L3 C V
        - P2 V2 L2 、 S2 P3 V3 L3 C V
        - これらの遺物がここで見つかったからといって、ここで作られたという証明にならない
        - これらの遺物は、ここで見つかったからといって、ここで作られたという証明にならない
      not: 見つかった > 見つかり / 見つかりた @form-of-word(見つかる,見つかった) / 見つけた @transitive-pair(見つかる,見つける)
    denying-an-inference.5:
      say: M これほど=so-degree:これほど>such 乏しい=meager 証拠=evidence から=from 、 | S2 この=this 食品添加物=food-additive が=SUBJECT | C2 無害=harmless | V2 [ だ=be:だ ] | L2 と=QUOTATIVE>that-clause | V 結論づける=conclude こと=NOMINALIZER は=CONTRAST できない=can+not@deny-inference-with(ことはできない) 。
      clauses: 2=O
      also:
        - S2 C2 V2 L2 、 M V
        - これほど乏しい証拠から、この食品添加物は無害だと結論づけることができない
        - この食品添加物は無害だと、これほど乏しい証拠から結論づけることができない
    story.1:
      say: S ニーナ=nina は=TOPIC 、 | S2 色=color が=SUBJECT | O2 ミツバチ=bee の=of 行動=behavior:行動 を=OBJECT | M2 どの=which 程度=extent | V2 左右する=influence-verb | L2 か=QUESTION を=OBJECT | V 測定していた=measure 。
      clauses: 2=O
    story.2:
      say: S2 ほとんど=almost すべて=all>every の=LINKER ミツバチ=bee が=SUBJECT | P2 サラ=sara の=POSSESSIVE 家=house の=of 柵沿い=fence+along の=LINKER 青い=blue 花=flower へ=to:〜へ | V2 飛んでいった=fly | L2 ため=because:〜ため 、 | S 結果=result は=TOPIC | C 明白=unequivocal に=ADVERBIAL | V 思えた=seem:思える 。
    story.3:
      say: P2 そこ=there に=at:〜に | V2 集まる=gather | L2 からといって=because:〜からといって>fact 、 | S3 青=blue が=SUBJECT | C3 好き=like>prefer だ=be:だ | L3 という=that-clause | C 証明=proof>prove に=to は=CONTRAST | V ならない=become+not>prove+not | X よ=EMPHASIS 。
      clauses: 3=in-C
    story.4:
      say: S2 サラ=sara の=POSSESSIVE 幼い=small:幼い 娘=daughter が=SUBJECT 、 | M2 こっそり=surreptitiously | R2 ミツバチ=bee に=to | O2 砂糖水=sugar+water を=OBJECT | V2 振る舞っていた=serve:振る舞う | L2 こと=NOMINALIZER>that-clause が=SUBJECT | V 判明した=turn-out 。
      clauses: 2=S
    story.5:
      say: S ニーナ=nina は=TOPIC | O2 研究手法=methodology を=OBJECT | V2 見直し=revise+CONVERB 、 | P 発表した=announce>publish 論文=article:論文 の中で=in | R 最年少=most+young の=LINKER 同僚=colleague に=to | V 感謝した=thank 。
  questions:
    - ミツバチはなぜ柵のそばに集まったのですか。 | 子どもが砂糖水をあげていたから。 | 青い花を好んだから。 | そこには風がなかったから。
    - ニーナは論文で誰に感謝しましたか。 | サラの娘。 | 教授。 | シルバさん。

diplomacy:
  title: 角を立てない言い方
  patterns:
    softened-disagreement:
      name: やんわり反対する
      shape:
        - … ではない でしょう か
        - … V+ない ように 思われます
        - … んじゃない かな
      notes: soften-with(ではないでしょうか) soften-with(ように思われる)
      forms:
        - 逆効果です → 逆効果ではないでしょうか
        - いいよ → いいんじゃないかな
    tactful-refusal:
      name: 上手に断る
      shape:
        - … のです が 、 V+させて いただきます
        - あいにく … V+かねます
      notes: tactful-refusal-with(かねます) tactful-refusal-with(あいにく) humble-form(させていただく)
      forms:
        - お受けできません → お受けいたしかねます
        - 辞退します → 辞退させていただきます
  sentences:
    softened-disagreement.1:
      say: X お言葉ですが=with-all-due-respect 、 | S この=this 戦術=tactic は=TOPIC | M いささか=somewhat | C 逆効果=counterproductive | V ではない=be+not でしょう=PRESUMPTIVE>wonder@soften-with(ではないでしょうか) | Xb か=QUESTION 。
      also:
        - (X S) M C V Xb
        - X 、 M S C V Xb
      not: ではない > くない / ではなくて @fixed-expression(ではないでしょうか) / だ ではない @word-not-needed(だ)
    softened-disagreement.2:
      say: S2 [ 君=you:君 の=POSSESSIVE ] いら立ち=frustration は=TOPIC | V2 わかる=understand | L2 けど=but:〜けど 、 | S3 彼=he が=SUBJECT | M3 悪意=malice から=from>because-of | V3 行動した=act | L3 とは=QUOTATIVE>that-clause | V 言い切れない=say:言い切る+can+not>certain+not@soften-with(とは言い切れない) | X [ よ=EMPHASIS ] 。
      clauses: 3=O
      also: S2 V2 L2 、 M3 S3 V3 L3 V X
    softened-disagreement.3:
      say: X2 [ 確かに=admittedly>quite-possibly ] | C2 そのとおり=right-person:そのとおり | V2 かもしれない=may | L2 けど=but:〜けど 、 | S もう少し=more:もう少し 歩み寄るような=conciliatory 口調=tone のほうが=more:のほうが | V 助けになる=helpful>help んじゃない=not@soften-with(んじゃないかな) | X@question-particle-last(かな) [ かな=QUESTION ] ？
      also: 確かにそのとおりかもしれないけど、歩み寄るような口調のほうがもう少し助けになるんじゃないかな
      not: 助けになる > 助けになって / 助けになります @plain-verb-with(んじゃない) / 助けになる な @word-not-needed(な)
    softened-disagreement.4:
      say: S2 収益性=profitability だけ=only>sole が=SUBJECT | C2 関心事=concern | V2 ではありません=be+not | L2 ので=because 、 | S [ 私ども=we:私ども+HUMBLE は=TOPIC ] | O この=this 件=matter を=OBJECT | M 少々=slightly@soften-with(少々) 違うふうに=differently | V 見ております=see+HUMBLE 。
      also:
        - (S2-C2-V2-L2 S O) M V
        - S2 C2 V2 L2 、 S M O V
        - 収益性だけが関心事ではありませんので、この件は、少々違うふうに見ております
        - S2 C2 V2 L2 、 O S M V
    softened-disagreement.5:
      say: C2 [ 私の=my ] 思い違い=mistake:思い違い>mistaken | V2 かもしれません=may>perhaps | L2 が=but:〜が 、 | S これらの=this:これらの 数字=figure-number は=TOPIC | O ご主張=claim-noun+HONORIFIC を=OBJECT | V 裏づけていない=substantiate+not ように=seem 思われます=think+PASSIVE@soften-with(ように思われます) 。
      also: (C2-V2-L2 S) O V / C2 V2 L2 、 O S V
      not: ように > ような / ようで / ようを @fixed-expression(ように思われます)
    tactful-refusal.1:
      say: S2 寛大な=generous:寛大 ご提案=proposition+HONORIFIC は=TOPIC | C2 ありがたい=appreciate:ありがたい | V2 のです=be>appreciate | L2 が=but:〜が>although 、 | X 残念ながら=unfortunately:残念ながら>regret@tactful-refusal-with(残念ながら) | V 辞退させて=decline+let いただきます=receive:いただく+HUMBLE 。
      also: S2 C2 V2 L2 、 V ~X
      not: 辞退させて > 辞退されて / 辞退しさせて / 辞退させる @form-of-word(辞退する,辞退させて)
    tactful-refusal.2:
      say: X 残念ながら=unfortunately:残念ながら>regret 、 | T 今年=this+year [ は=CONTRAST ] | O [ 皆様=you-plural:皆様 の=POSSESSIVE ] お祭り=festival に=to | V 助成いたし=subsidize+HUMBLE かねます=unable:〜かねる>able+not@tactful-refusal-with(かねます) 。
      also:
        - (X T O) V
        - 残念ながら、今年のお祭りには助成いたしかねます
        - 残念ながら、今年、皆様のお祭りには助成いたしかねます
        - 残念ながら、皆様のお祭りには今年助成いたしかねます
        - 今年、皆様のお祭りには残念ながら助成いたしかねます
        - 皆様のお祭りには、残念ながら今年助成いたしかねます
      not: 助成いたし > 助成いたす / 助成いたして / 助成いたします @verb-form-before(かねる,STEM)
    tactful-refusal.3:
      say: V3 信頼して=trust>trust-noun くれる=APPLICATIVE | L3 の=NOMINALIZER は=TOPIC | C2 うれしい=glad>touched | L2 けど=but:〜けど 、 | O 仲介役=intermediary は=TOPIC | X [ できれば=can+if>prefer ] | V 遠慮したい=decline:遠慮する+want>prefer+not@tactful-refusal-with(遠慮したい) | Xb@particle-last(な) [ な=SOFTENER ] 。
      clauses: 3=S2
      also: V3 L3 C2 L2 、 X O V Xb
    tactful-refusal.4:
      say: M2 喜んで=gladly | O2 選集=anthology を=OBJECT | V2 編集したい=edit+want ところです=CONDITIONAL@tactful-refusal-with(たいところですが) | L2 が=but:〜が 、 | X あいにく=unfortunately | S スケジュール=schedule が=SUBJECT | C いっぱい=full | V です=be 。
      also: (M2 O2) V2 L2 、 (X S) C V
    tactful-refusal.5:
      say: M2 今後の=future-adj 協力=collaboration に=to | C2 否定的な=averse | V2 わけではありません=be+not | L2 が=but:〜が>although 、 | X あいにく=unfortunately | O この=this 条件=terms は=TOPIC | V お受けいたし=accept:受ける+HUMBLE かねます=unable:〜かねる>can+not@tactful-refusal-with(かねます) 。
      also:
        - M2 C2 V2 L2 、 O X V
        - M2 C2 V2 L2 、 O V ~X
      not: お受けいたし かねます > お受けいたす かねます / お受けいたして かねます @verb-form-before(かねる,STEM) / かねます お受けいたし @helper-after-verb
    story.1:
      say: O2 ギター=guitar の=of 名手=virtuoso を=OBJECT | V2 自任する=consider-regard:自任する+self | S オマル=omar は=TOPIC 、 | T3 毎晩=every+evening | P3 トム=tom の=POSSESSIVE レストラン=restaurant で=in:〜で | V3 演奏しよう=play-music:演奏する+VOLITIONAL | L3 と=QUOTATIVE | V 申し出た=offer 。
      clauses: 2=in-S 3=O
    story.2:
      say: S2 申し出=offer-noun は=TOPIC | C2 ありがたい=appreciate:ありがたい>value-verb | L2 けど=although:〜けど 、 | M ご家族=family+HONORIFIC から=from | O 君=you:君 と=with の=LINKER 時間=time>companionship を=OBJECT | V 奪う=deprive わけにはいかない=can:〜わけにはいかない+not | X よ=EMPHASIS 。
    story.3:
      say: S2 お気遣い=thoughtful:気遣い は=TOPIC | C2 うれしい=glad>thoughtful | L2 けど=but:〜けど 、 | O 私たちの=our 犠牲=sacrifice を=OBJECT | M 少々=slightly | V 過大評価している=overestimate んじゃない=not>perhaps | X@question-particle-last(かな) かな=QUESTION 。
    story.4:
      say: S トム=tom は=TOPIC | T ついに=finally:ついに 、 | S2 オマル=omar の=POSSESSIVE 物悲しい=melancholy 歌=song が=SUBJECT | T2 一度=once 、 | O2 客=customer:客 を=OBJECT 二人=two+CLASSIFIER | V2 泣かせた=cry+CAUSATIVE | L2 こと=NOMINALIZER>that-clause を=OBJECT | V 白状した=confess 。
      clauses: 2=O
    story.5:
      say: T2 今では=now | S2 オマル=omar は=TOPIC | T2b 閉店時間=closing-time に=at:〜に だけ=only | V2 演奏し=play-music:演奏する+CONVERB 、 | S 客=guest:客 は=TOPIC | T 数分=a-few+minute で=within:〜で | V 散っていく=disperse 。
  questions:
    - トムはなぜ最初に断ったのですか。 | オマルの歌が客を泣かせたから。 | オマルが高い報酬を求めたから。 | レストランが狭すぎたから。
    - オマルは今、いつ演奏していますか。 | 閉店時間。 | 昼食の時間。 | 誕生日だけ。

literature:
  title: 文学
  patterns:
    setting-a-scene:
      name: 情景を描く
      shape:
        - S+は … V 、 S+が … V+ていた
        - P+に S+が V+ていた
      notes: progressive-with(ていた) converb-before-main place-first
      forms:
        - きらめく → きらめき、
        - 吹く → 吹き、
        - 響く → 響いていた
    foreshadowing:
      name: その後の展開をほのめかす
      shape:
        - … V ことになる
        - … V とは 、 知る由もなかった
      notes: foreshadow-with(ことになる) literary-form(知る由もない)
  sentences:
    setting-a-scene.1:
      say: S2 湖=lake は=TOPIC | M2 月明かり=moonlight に=in:〜に | V2 きらめき=shimmer+CONVERB@linking-verb-form(きらめき) 、 | S 遠い=distant 鐘=bell [ の=of 音{ね}=noise:音 ] が=SUBJECT | P 谷=valley に=in:〜に | V 響いていた=echo-verb 。
      also:
        - (S2 M2) V2 、 (S P) V
        - 湖が月明かりにきらめき、遠い鐘の音は谷に響いていた
        - 月明かりに湖がきらめき、遠い鐘の音は谷に響いていた
      not: きらめき > きらめくて / きらめって / きらめくで @linking-verb-form(きらめき)
    setting-a-scene.2:
      say: P 果樹園=orchard の=of 外れ=end:外れ に=at:〜に 、 | S2 ぐらつく=rickety 木製の=wooden 階段=staircase の=SUBJECT | V2 ある=exist>with | S 質素な=austere 家=house が=SUBJECT | V 立っていた=stand@lasting-state(ていた) 。
      clauses: 2=in-S
      also:
        - S2 V2 S 、 P V
        - 果樹園の外れに、木製のぐらつく階段のある質素な家が立っていた
        - 果樹園の外れに、ぐらつく木製の階段の質素な家が立っていた
        - 果樹園の外れに、木製の階段のぐらつく質素な家が立っていた
      not: 外れ に > 外れ を / 外れ へ @place-marker(に) / に 外れ @word-after-noun(に)
    setting-a-scene.3:
      say: P2 外で=outside-adv は=CONTRAST | S2 強風=gale が=SUBJECT | V2 吹き=blow+CONVERB@linking-verb-form(吹き) 、 | P 中で=inside-adv は=CONTRAST | S 旅人たち=traveler+PLURAL が=SUBJECT | Pb 揺らめく=flicker:揺らめく ろうそく=candle の周りに=around | V 身を寄せ合っていた=huddle 。
      also: (P2 S2) V2 、 (P S Pb / P Pb S / S P Pb) V
    setting-a-scene.4:
      say: P 眠る=sleep:眠る 町=town の=of はるか=far:はるか>high 上=over [ で=at ] 、 | S 一羽=one+CLASSIFIER>solitary の=LINKER フクロウ=owl が=SUBJECT | Pb 装飾豊かな=ornate 鉄=iron の=of バルコニー=balcony:バルコニー に=on:〜に | V とまっていた=perch@lasting-state(ていた) 。
      also:
        - (P S Pb) V
        - 眠る町のはるか上で、装飾豊かな鉄のバルコニーにフクロウが一羽とまっていた
        - 眠る町のはるか上で、フクロウが一羽、装飾豊かな鉄のバルコニーにとまっていた
        - 眠る町のはるか上の装飾豊かな鉄のバルコニーに、フクロウが一羽とまっていた
        - 眠る町のはるか上の装飾豊かな鉄のバルコニーに、一羽フクロウがとまっていた
    setting-a-scene.5:
      say: S2 潮=tide が=SUBJECT | V2 引いてゆき=ebb+CONVERB@linking-verb-form(引いてゆき) 、 | A 人けのない=empty:人けのない 港=harbor は=TOPIC | S 塩=salt の=of におい=smell-noun が=SUBJECT | V していた=do>smell 。
      also: A 、 S2 V2 、 S V
      not: におい が していた > におい へ していた / におい が やっていた / におい が いた @fixed-expression(においがする)
    foreshadowing.1:
      say: S2 この=this ささいなこと=trifle が=SUBJECT | O2 人生=life の=of 行方=course-direction を=OBJECT | V2 変える=change ことになる=FUTURE@foreshadow-with(ことになる) | L2 とは=QUOTATIVE>that-clause 、 | S 彼女=she は=TOPIC | V 知る由もなかった=know+not@literary-form(知る由もない) 。
      clauses: 2=O
      also:
        - (S (S2 O2)-V2-L2) V
        - このささいなことが人生の行方を変えるとは、彼女は知る由もなかった
        - 彼女は、このささいなことが人生の行方を変えるとは知る由もなかった
      not: 変える > 変えて / 変え @plain-verb-with(ことになる) / 変わる @transitive-pair(変わる,変える)
    foreshadowing.2:
      say: T 数年後=a-few+year+later 、 | S 彼=he は=TOPIC | O2 彼女の=her 謎めいた=inscrutable ほほえみ=smile-noun を=OBJECT | V2 思い出し=remember+CONVERB 、 | Tb ようやく=finally | O [ その=its ] 意味=meaning を=OBJECT | V 悟る=understand:悟る ことになる=FUTURE@foreshadow-with(ことになる) 。
      also:
        - (T S) O2 V2 、 (Tb O) V
        - T O2 V2 、 (S Tb O) V
        - 数年後、彼は謎めいた彼女のほほえみを思い出し、ようやくその意味を悟ることになる
      not: 悟る ことになる > 悟って ことになる @plain-verb-with(ことになる) / 悟る ことをなる / 悟る のになる @fixed-expression(ことになる)
    foreshadowing.3:
      say: S2 [ その=that ] 穏やかな=gentle 雨=rain が=SUBJECT | C2 世紀=century の=of 洪水=flood の=of 前触れ=herald+PART と=as:〜と | V2 なる=become>herald | L2 とは=QUOTATIVE>that-clause@foreshadow-with(となるとは) 、 | T 当時=at-that-time | S [ 私たちの=our>we ] 誰も=nobody | V 思わなかった=think+not>suspect 。
      clauses: 2=O
      also:
        - (S2-C2-V2-L2 T S) V
        - 穏やかなその雨が世紀の洪水の前触れとなるとは、当時私たちの誰も思わなかった
        - その穏やかな雨が世紀の洪水の前触れとは、当時私たちの誰も思わなかった
        - 当時、私たちの誰も、その穏やかな雨が世紀の洪水の前触れとは思わなかった
        - 当時、その穏やかな雨が世紀の洪水の前触れとは、私たちの誰も思わなかった
    foreshadowing.4:
      say: S それ=it は=TOPIC 、 | P2 両家=both+family に=in:〜に | S2 亀裂=rift が=SUBJECT | V2 入る=enter>rift | L2 前=before の=LINKER 、 | C 二人=two+person>their の=POSSESSIVE 最後の=last 夏=summer と=as:〜と | V なる=become>be のだった=FUTURE+PAST@foreshadow-with(となるのだった) 。
      clauses: 2=in-C
      also:
        - S 、 S2 P2 V2 L2 、 C V
        - P2 S2 V2 L2 、 S C V
        - それは、両家に亀裂が入る前の、最後の二人の夏となるのだった
    foreshadowing.5:
      say: T2 やがて=eventually | S2 時=time:時 が=SUBJECT | O2 私の=my>i 正しさ=vindicate+PART を=OBJECT | V2 証明する=prove>vindicate ことになる=FUTURE@foreshadow-with(ことになる) | L2 が=but:〜が 、 | T その=that 晩=evening 、 | S 私の=my 警告=warning は=TOPIC | M 嘲笑=derision で=with:〜で | V 迎えられた=receive:迎える+PASSIVE 。
      also: (T2 O2 S2) V2 L2 、 (T S) M V
      not: ことになる > ことをなる / のになる / ことがなる @fixed-expression(ことになる)
    story.1:
      say: P2 川=river に=on:〜に は=TOPIC | S2 霧=fog が=SUBJECT | V2 立ちこめ=lie:立ちこめる+CONVERB 、 | S わびしい=forlorn 人影=figure-person が=SUBJECT | V3 座って=sit+CONVERB | O 最終=last:最終 バス=bus を=OBJECT | V 待っていた=wait 。
    story.2:
      say: T3 すでに=already:すでに | E3 九つ=nine+CLASSIFIER の=LINKER 出版社=publisher に=by:〜に | V3 断られた=refuse+PASSIVE>reject | O2 小説=novel のこと=about:〜のこと を=OBJECT | V2 思い悩む=brood 、 | C レオ=leo | V であった=be:である+PAST 。
      clauses: 2=in-C 3=in-O2
    story.3:
      say: T3 一週間=one+week 以内に=within | V3 戻ってくる=return | L3 とは=QUOTATIVE>that-clause | V2 知る由もなく=know+not+CONVERB 、 | S 彼=he は=TOPIC | O 原稿=manuscript を=OBJECT | P ベンチ=bench に=on:〜に | V 置いていった=leave-behind 。
      clauses: 3=O2
    story.4:
      say: S バス=bus の=of 運転手=driver が=SUBJECT | O2 それ=it を=OBJECT | V2 見つけ=find+CONVERB 、 | T3 一晩で=overnight | V3 読み=read+CONVERB 、 | R 編集者=editor である=be:である 娘=daughter に=to | V 手渡した=hand-verb 。
    story.5:
      say: S 原稿=manuscript>it は=TOPIC 、 | M 契約書=contract:契約書 と=and:〜と 、 | O2 続編=sequel を=OBJECT | V2 要求する=demand | Mb 運転手=driver の=POSSESSIVE メモ=note とともに=with:〜とともに | V 戻ってきた=return 。
      clauses: 2=in-Mb
  questions:
    - レオは原稿をどこに置いていきましたか。 | ベンチの上。 | バスの中。 | 図書館。
    - 編集者は誰でしたか。 | 運転手の娘。 | 運転手の妻。 | ミアの友達。

layers:
  title: 重なる文
  patterns:
    nested-clauses:
      name: 考えの中に考えを入れる
      shape:
        - S+は 、 … V S+が … V こと を V
        - … V S+は … V と V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: ひと言差し挟む
      shape:
        - S+は 、 … V が 、 … V
        - S+は 、 … V ように 、 … C です
      notes: extra-information linker-last
  sentences:
    nested-clauses.1:
      say: O3 この=this 年代物の=antique 時計=clock を=OBJECT | R3 [ 私たち=we に=to ] | V3 売った=sell@nested-clauses | S2 男=man:男 が=SUBJECT 、 | O2 由来=origin の=of 話=story:話 を=OBJECT | M2 全部=everything>whole | V2 でっち上げた=fabricate んじゃないか=QUESTION | L2 と=QUOTATIVE>that-clause | V 疑っている=suspect [ の=EMPHASIS ] 。
      clauses: 2=O 3=in-S2
      also:
        - ((O3 R3)-V3-S2 O2) M2 V2 L2 V / (O3 R3) V3 S2 、 M2 O2 V2 L2 V
        - 年代物のこの時計を私たちに売った男が、由来の話を全部でっち上げたんじゃないかと疑っているの
        - この年代物の時計を私たちに売った男が、由来の話全部をでっち上げたんじゃないかと疑っているの
        - 私たちにこの年代物の時計を売った男が、由来の話全部をでっち上げたんじゃないかと疑っているの
    nested-clauses.2:
      say: S 学芸員=curator は=TOPIC 、 | S3 博物館=museum が=SUBJECT | V3 買った=buy@nested-clauses | S2 花瓶=vase が=SUBJECT | C2 複製品=copy-imitation | V2 である=be:である | L2 こと=NOMINALIZER>that-clause を=OBJECT | V 認めました=admit 。
      clauses: 2=O 3=in-S2
      also:
        - S3 V3 S2 C2 V2 L2 、 S V
        - 博物館が買った花瓶は複製品であることを、学芸員が認めました
        - 学芸員が、博物館が買った花瓶は複製品であることを認めました
      not: である こと > だ こと / です こと @form-of-word(だ,である) / である @word-needed(こと)
    nested-clauses.3:
      say: T3 昨日=yesterday | V3 衝突した=collide@nested-clauses | S2 トラック=truck の=of 運転手たち=driver+PLURAL が=SUBJECT 、 | T2 まだ=still | P2 病院=hospital に=in:〜に | V2 いる=exist:いる>be | L2 かどうか=whether | V 知っている=know ？
      clauses: 2=O 3=in-S2
      also:
        - (T3-V3-S2 T2 P2) V2 L2 V
        - 昨日トラックの衝突した運転手たちが、まだ病院にいるかどうか知っている
    nested-clauses.4:
      say: S3 編集者=editor が=SUBJECT | C3 余計=superfluous [ だ=be:だ ] と=QUOTATIVE | V3 見なした=consider-regard@nested-clauses | S2 章=chapter が=SUBJECT 、 | C2 読者=reader の=POSSESSIVE お気に入り=favorite に=to | V2 なった=become | L2 こと=NOMINALIZER>that-clause が=SUBJECT | C うれしい=glad | V [ です=be ] 。
      clauses: 2=S 3=in-S2
      also: C3 S3 V3 S2 、 C2 V2 L2 C V
      not: 見なした 章 > 見なして 章 / 見なしました 章 @relative-by-verb-form(見なした) / 章 見なした @relative-before-noun
    nested-clauses.5:
      say: S 医師たち=doctor:医師+PLURAL は=TOPIC 、 | S3 睡眠=sleep-noun>sleep が=SUBJECT | V3 少なすぎる=few+too>little-amount+too@nested-clauses | S2 人=people:人 は=TOPIC | M2 感染症=infection に=to | C2 かかりやすい=prone | L2 と=QUOTATIVE>that-clause | V 警告しています=warn 。
      clauses: 2=O 3=in-S2
      also: S3 V3 S2 M2 C2 L2 、 S V
      not: 少なすぎる > 少ないすぎる @verb-form-before(すぎる,STEM) / 少なすぎます @relative-by-verb-form(少なすぎる) / 少なすぎる な @word-not-needed(な)
    the-aside.1:
      say: S [ その=that ] 決定=decision は=TOPIC 、 | V2 あえて=frankly:あえて>must 言えば=say+if@extra-information 、 | M あまりに=too:あまりに 性急に=quickly:性急に 、 | Mb 何{なん}=what>any の=of 協議=consultation も=also なく=without:〜なく | V 下された=make:下す+PASSIVE 。
      also: (S V2) 、 (M Mb) V
      not: 言えば > 言うば / 言いば / 言うれば @form-of-word(言う,言えば)
    the-aside.2:
      say: S 兄=older-brother は=TOPIC 、 | X2 ちなみに=incidentally@extra-information | O2 長い=long スピーチ=speech を=OBJECT | V2 毛嫌いしている=abhor のです=EMPHASIS | L2 が=LINKER 、 | T 二時間=two+hour 近く=near>almost [ も=EMPHASIS ] | V 話しました=speak 。
      also:
        - X2 S O2 V2 L2 、 T V
        - X2 O2 V2 L2 、 S T V
        - ちなみに、長いスピーチを毛嫌いしている兄は、二時間近くも話しました
        - ちなみに、長いスピーチを毛嫌いしている兄が、二時間近くも話しました
    the-aside.3:
      say: S [ あの=that:あの ] 山道=mountain+road は=TOPIC 、 | X2 おそらく=probably:おそらく | V2 覚えていらっしゃる=remember:覚えている+HONORIFIC | L2 ように=as:〜ように@extra-information 、 | T3 冬=winter は=CONTRAST | C3 油断ならない=treacherous | L3 こと=NOMINALIZER で=for:〜で | C 有名=famous>notoriously | V です=be 。
      also:
        - X2 V2 L2 、 (S T3) C3 L3 C V
        - おそらく覚えていらっしゃるように、冬のあの山道は油断ならないことで有名です
      not: 覚えていらっしゃる ように > ように 覚えていらっしゃる @linker-last / 覚えていらっしゃって ように @plain-verb-with(ように) / 覚えていらっしゃる の ように @word-not-needed(の)
    the-aside.4:
      say: S 彼女=she は=TOPIC 、 | C2 誇張=exaggerate | V2 ではなく=be+not+CONVERB@extra-information 、 | M 気味が悪い=uncanny ほど=so-degree:〜ほど | O 母親=mother:母親 に=to | V 似ています=like-similar:似ている>resemblance 。
      also: (S C2-V2 M O) V
    the-aside.5:
      say: S 私たちの=our 方法=method は=TOPIC 、 | O2 [ それ=it を=OBJECT ] | C2 方法=method と=QUOTATIVE | V2 呼べる=call-name+can | L2 なら=if:なら [ です=be が=LINKER@extra-information ] 、 | T 当初=at-first [ は=CONTRAST ] | C かなり=rather 行き当たりばったり=haphazard | V でした=be+PAST 。
      also: (S O2-C2-V2-L2 T) C V
      not: と 呼べる > に 呼べる / で 呼べる @verb-takes-preposition(呼ぶ,と) / と 呼べて @plain-verb-with(なら)
    story.1:
      say: S レオ=leo は=TOPIC 、 | C3 登場人物=character-story の=of モデル=model-original に=to | V3 なった=become>inspire | S2 友人たち=friend:友人+PLURAL が=SUBJECT 、 | O2 その=its 人物像=portrait に=at:〜に | V2 腹を立てる=resent のではないか=QUESTION | L2 と=QUOTATIVE>that-clause | V 恐れていた=fear-verb 。
      clauses: 2=O 3=in-S2
    story.2:
      say: S その=that 小説=novel は=TOPIC 、 | O2 これ=this:これ は=TOPIC | V2 認めざるを得ない=admit+must | L2 が=LINKER 、 | O 彼らの=their 癖=idiosyncrasy を=OBJECT すべて=all | M 詳しく=in-detail | V 描写していた=describe 。
    story.3:
      say: S2 高慢な=haughty 女王=queen の=of モデル=model-original である=be:である ノバクさん=ms-novak が=SUBJECT | O2 会いたい=meet+want>see と=QUOTATIVE | V2 言ってきて=say+CONVERB>ask-request 、 | S レオ=leo>his は=TOPIC | V 動揺した=consternation 。
    story.4:
      say: S2 あの=that:あの 女王=queen は=TOPIC 、 | S3 みんな=everyone | C3 気難しい=difficult:気難しい と=QUOTATIVE | V3 言います=say>call-name | L3 が=but:〜が 、 | C2 唯一=sole 分別のある=sensible 登場人物=character-story | V2 だ=be:だ | L2 と=QUOTATIVE>that-clause | V 思います=think 。
      clauses: 2=O 3=under-2
    story.5:
      say: L そして=and>then | M 一言=word:一言 の=of 非難=reproach も=also なく=without:〜なく 、 | O 四十=forty の=LINKER つづり=spelling の=of 間違い=mistake を=OBJECT 並べた=put:並べる リスト=list を=OBJECT | V 手渡した=hand-verb 。
  questions:
    - ノバクさんは女王のことをどう思いましたか。 | 分別がある。 | 残酷だ。 | 退屈だ。
    - ノバクさんはレオに何を渡しましたか。 | 間違いのリスト。 | 弁護士からの手紙。 | サインしてもらう本。

near-misses:
  title: 間一髪
  patterns:
    deciding-factor:
      name: 決め手になったものを挙げる
      shape:
        - S+が なかったら 、 … V+ていた でしょう
        - S+さえ なければ 、 … のに
      notes: were-it-not-with(がなかったら) were-it-not-with(さえなければ) unreal-result-with(でしょう)
    on-the-verge:
      name: 今にも起こりそうなことを言う
      shape:
        - S+は … 寸前 です
        - … V+よう としている
        - 今にも V+そう です
      notes: on-the-verge-with(寸前) on-the-verge-with(ようとする) on-the-verge-with(今にも〜そうだ)
      forms:
        - 破綻 → 破綻寸前
        - 解き明かす → 解き明かそうとしている
        - 泣く → 泣きそうだ
  sentences:
    deciding-factor.1:
      say: S2 毎年の=annual 補助金=subsidy が=SUBJECT | V2 なかったら=exist+not+if>be+not@were-it-not-with(がなかったら) 、 | S 劇場=theater は=TOPIC | T とっくの昔に=long-ago | V 閉館していた=close:閉館する [ でしょう=PRESUMPTIVE ] 。
      also:
        - S 、 S2 V2 T V
        - S2 V2 、 T S V
      not: なかったら > いなかったら @animate-or-thing(いない,ない) / ないたら / ないだったら @form-of-word(ない,なかったら)
    deciding-factor.2:
      say: S2 [ ノバクさん=ms-novak>your の=POSSESSIVE ] 賢明な=wise ご助言=counsel+HONORIFIC が=SUBJECT | V2 なければ=exist+not+if>be+not@were-it-not-with(がなければ) 、 | S [ 私=i は=TOPIC ] | O あの=that:あの 契約書=contract:契約書 に=to | V 署名する=sign ところでした=almost:〜ところだった@nearly-with(ところでした) 。
      also:
        - (S2-V2 S O) V
        - 賢明なノバクさんのご助言がなければ、私はあの契約書に署名するところでした
    deciding-factor.3:
      say: S2 皿洗い=dishes+wash という=of:〜という 日々の=daily 苦行=drudgery さえ=only:さえ | V2 なければ=exist+not+if>be+not@were-it-not-with(さえなければ) 、 | S [ 私の=my ] 仕事=job は=TOPIC | C 完璧な=perfect | X@particle-last(のに) のに=CONDITIONAL 。
      also:
        - S 、 S2 V2 C X
        - 日々の皿洗いという苦行さえなければ、私の仕事は完璧なのに
        - 私の仕事は、日々の皿洗いという苦行さえなければ完璧なのに
      not: なければ > ないば / ないければ @form-of-word(ない,なければ) / いなければ @animate-or-thing(いない,ない)
    deciding-factor.4:
      say: S2 ゴールキーパー=goalkeeper の=POSSESSIVE 目覚ましい=remarkable 俊敏さ=agility が=SUBJECT | V2 なかったら=exist+not+if>without@were-it-not-with(がなかったら) 、 | S [ 私たち=we は=TOPIC ] | P 決勝=final-match で=in:〜で | V 負けていた=lose-game [ でしょう=PRESUMPTIVE ] 。
      also:
        - (S2-V2 S P) V
        - ゴールキーパーの目覚ましい俊敏さがなかったら、決勝では負けていたでしょう
        - 目覚ましいゴールキーパーの俊敏さがなかったら、私たちは決勝で負けていたでしょう
    deciding-factor.5:
      say: S2 [ あの=that:あの ] 内気さ=timidity さえ=only:さえ | V2 なければ=exist+not+if>be+not@were-it-not-with(さえなければ) 、 | S みんな=everyone が=SUBJECT | O 彼の=his 音楽=music の=of 素質=aptitude を=OBJECT | V 知っている=know でしょう=PRESUMPTIVE 。
      also:
        - S2 V2 、 O S V
        - あの内気ささえなければ、みんな彼の音楽の素質を知っているでしょう
        - あの内気ささえなければ、彼の音楽の素質をみんな知っているでしょう
        - あの内気さがなければ、みんな彼の音楽の素質を知っているでしょう
        - 彼のあの内気ささえなければ、みんなが音楽の素質を知っているでしょう
        - 彼のあの内気さがなければ、みんな音楽の素質を知っているでしょう
        - 彼の内気ささえなければ、みんながあの音楽の素質を知っているでしょう
      not: さえ なければ > なければ さえ @word-after-noun(さえ) / さえ ないば / さえ ないければ @form-of-word(ない,なければ)
    on-the-verge.1:
      say: S2 会社=company が=SUBJECT | C2 破綻=collapse-noun 寸前=verge@on-the-verge-with(寸前) | V2 だった=be:だ+PAST | L2 とき=when-link 、 | S [ ある=INDEFINITE ] 篤志家=philanthropist が=SUBJECT | O 負債=debt を=OBJECT | V 肩代わりしました=pay:肩代わりする 。
      also:
        - (S2-C2-V2-L2 S) O V
        - S2 C2 V2 L2 、 O S V
      not: 破綻 寸前 > 寸前 破綻 @word-after-noun(寸前) / 破綻 を 寸前 @word-not-needed(を) / 破綻 な 寸前 @word-not-needed(な)
    on-the-verge.2:
      say: P これらの=this:これらの 川=river に=in:〜に は=TOPIC | T かつて=formerly 、 | T2 今では=now | C2 絶滅=extinction 寸前=verge@on-the-verge-with(寸前) の=LINKER | S 魚=fish が=SUBJECT | V あふれていました=teem 。
      clauses: 2=in-S
      also:
        - (P T T2-C2-S) V
        - これらの川はかつて、今では絶滅寸前の魚があふれていました
        - かつてこれらの川は、今では絶滅寸前の魚があふれていました
        - これらの川はかつて、今では絶滅寸前の魚にあふれていました
        - かつてこれらの川は、今では絶滅寸前の魚にあふれていました
        - 今では絶滅寸前の魚が、かつてはこれらの川にあふれていました
        - かつてはこれらの川に、今では絶滅寸前の魚があふれていました
        - 今では絶滅寸前の魚が、かつてこれらの川にあふれていました
    on-the-verge.3:
      say: O2 助手=assistant を=OBJECT | V2 叱責しよう=rebuke+VOLITIONAL とした=try>verge@on-the-verge-with(ようとする) | L2 矢先=verge:矢先>when-link [ に=at:〜に ] 、 | S [ 私=i は=TOPIC ] | O 自分の=own 間違い=mistake に=to | V 気づきました=notice 。
      also:
        - S O2 V2 L2 、 O V
        - O2 V2 L2 、 O S V
      not: 叱責しよう > 叱責して / 叱責するよう / 叱責し @verb-form-before(とする,VOLITIONAL)
    on-the-verge.4:
      say: T 長年=many+year の=of 憶測=conjecture の末に=after:〜の末に 、 | S 科学者たち=scientist+PLURAL は=TOPIC | Tb [ 今まさに=about-to:今まさに>verge ] | O [ その=that ] 謎=mystery を=OBJECT | V 解き明かそう=unravel+VOLITIONAL としています=try>verge@on-the-verge-with(うとしている) 。
      also:
        - T 、 (S Tb O) V
        - S T 、 (Tb O) V
      not: 解き明かそう > 解き明かしよう / 解き明かすよう / 解き明かして @form-of-word(解き明かす,解き明かそう)
    on-the-verge.5:
      say: S 彼女=she は=TOPIC | M2 [ その=that ] 知らせ=news に=at:〜に | C2 有頂天=elated に=to | V2 なり=become+CONVERB>be 、 | T 今にも=about-to>verge | V 泣き=cry>tear そう=seem:〜そう>verge@on-the-verge-with(今にも〜そうだ) でした=be+PAST 。
      also:
        - M2 S C2 V2 、 T V
        - M2 C2 V2 、 (S T) V
    story.1:
      say: S2 トム=tom が=SUBJECT | T2 まさに=about-to:まさに>verge | V2 眠り込もう=fall-asleep+VOLITIONAL とした=try>verge | L2 とき=when-link 、 | S 犬=dog が=SUBJECT | M 狂ったように=hysterically | V ほえ=bark 始めた=begin 。
    story.2:
      say: V2 なだめる=calm-verb こと=NOMINALIZER が=SUBJECT できず=unable+CONVERB 、 | S トム=tom>he は=TOPIC | M しぶしぶ=reluctantly | P レストラン=restaurant まで=to:〜まで | O 犬=dog>it に=to | V ついていった=follow 。
    story.3:
      say: P 厨房=kitchen:厨房 で=in:〜で は=TOPIC 、 | S 熱い=hot コンロ=stove の=of 上=on の=LINKER 焦げた=burn-intransitive>singe タオル=towel が=SUBJECT 、 | T 今にも=about-to | V 燃え出し=catch-fire そう=seem:〜そう だった=be:だ+PAST 。
    story.4:
      say: S2 この=this 勇ましい=heroic 犬=dog が=SUBJECT | V2 いなかったら=exist:いる+not+if>be+not 、 | S トム=tom は=TOPIC | O すべて=all>everything を=OBJECT | V 失っていた=lose:失う だろう=PRESUMPTIVE 。
    story.5:
      say: L ところが=however | S 当の=that:当の 英雄=hero-brave は=TOPIC 、 | O2 コンロ=stove を=OBJECT | V2 無視して=ignore+CONVERB 、 | M 切なげに=wistfully | O 冷蔵庫=refrigerator を=OBJECT | V 見つめていた=gaze 。
  questions:
    - 今にも燃え出しそうだったのは何ですか。 | タオル。 | カーテン。 | メニュー。
    - 犬が本当に興味を持っていたのは何ですか。 | 冷蔵庫。 | 煙。 | 外の猫。

economy:
  title: 言葉を省く
  patterns:
    leaving-out-repeats:
      name: くり返しを省く
      shape:
        - S+は O+を 、 S+は O+を V
        - S+は P+に 、 S+は P+に O+を V
      notes: repeat-left-out verb-last parallel-halves
    former-and-latter:
      name: 順に指し示す
      shape:
        - 前者 は C で 、 後者 は C です
        - S+は それぞれ … と … を V
      notes: former-latter-with(前者,後者) respectively-with(それぞれ)
  sentences:
    leaving-out-repeats.1:
      say: S2 ある=some:ある 人=people:人 は=TOPIC | P2 気ままさ=spontaneity に=in:〜に@repeat-left-out 、 | S ある=some:ある>other 人=people:人>other は=TOPIC | P 慎重に=carefully 計画された=plan-verb+PASSIVE 日課=routine に=in:〜に | O 幸福=happiness を=OBJECT | V 見いだす=find:見いだす 。
      clauses: 2=main
      also:
        - O 、 S2 P2 、 S P V
        - S P 、 S2 P2 O V
        - S2 O P2 、 S P V
      not: 気ままさ に > 気ままさ を / 気ままさ な @parallel-halves / に 気ままさ @word-after-noun(に)
    leaving-out-repeats.2:
      say: E2 妹=younger-sister に=to は=TOPIC | S2 科学=science の=of@repeat-left-out 、 | E 私=i に=to は=TOPIC | S 料理=cooking の=of センス=knack が=SUBJECT | V あります=exist>have 。
      clauses: 2=main
      also:
        - 私には料理の、妹には科学のセンスがあります
        - 妹は科学の、私は料理のセンスがあります
        - 私は料理の、妹は科学のセンスがあります
        - 妹は科学に、私は料理にセンスがあります
        - 妹には科学、私には料理のセンスがあります
    leaving-out-repeats.3:
      say: O [ その=that ] 小説=novel を=OBJECT 、 | S2 最初の=first 評論家=critic は=TOPIC | C2 叙情的=lyrical [ と=QUOTATIVE@repeat-left-out ] 、 | S3 二人目=second:二人目 は=TOPIC | C3 感傷的=sentimental [ と=QUOTATIVE ] 、 | S 三人目=third:三人目 は=TOPIC | C 退屈=tedious と=QUOTATIVE | V 評した=call-name:評する 。
      clauses: 2=main 3=main
      also: S2 O C2 、 S3 C3 、 S C V
      not: 退屈 と > 退屈 を / 退屈 な / 退屈 の @verb-takes-preposition(評する,と)
    leaving-out-repeats.4:
      say: S [ 私たち=we は=TOPIC ] | R プレゼン=presentation に=to | O 二時間=two+hour [ を=OBJECT@repeat-left-out ] 、 | Rb 質問=question に=to | Ob わずか=only:わずか 十分{じゅっぷん}=ten+minute [ を=OBJECT ] | V 割り当てました=allot 。
      also:
        - S O R 、 Ob Rb V
        - S Rb Ob 、 R O V
        - プレゼンに二時間を、質問にはわずか十分を割り当てました
        - プレゼンには二時間を、質問にわずか十分を割り当てました
        - R O 、 Rb Ob S V
      not: プレゼン に > プレゼン を / プレゼン な @parallel-halves / に プレゼン @word-after-noun(に)
    leaving-out-repeats.5:
      say: S 彼女=she は=TOPIC | O3 会議=meeting を=OBJECT | V3 避ける=avoid | L3 ために=so-that | O2 病気=illness を=OBJECT | V2 装う=feign こと=NOMINALIZER も=also できた=can+PAST | L2 が=but:〜が 、 | M そう=thus:そう@stand-in-word(そう) [ は=CONTRAST ] | V しなかった=do+not>choose+not 。
      clauses: 3=under-2
      also:
        - O3 V3 L3 、 S O2 V2 L2 、 M V
        - O3 V3 L3 O2 V2 L2 、 S M V
    former-and-latter.1:
      say: S2 [ 私=i は=TOPIC ] | O2 猫=cat と=and:〜と 犬=dog を=OBJECT | V2 飼っています=have:飼う | L2 が=LINKER 、 | S3 前者=former-first@former-latter-with(前者,後者) は=TOPIC | C3 怠け者=lazy | V3 [ で=be+CONVERB ] 、 | S 後者=latter は=TOPIC | C 活発=energetic | V です=be 。
      not: 怠け者 で > 怠け者 くて / 怠け者 な / 怠け者 だて @linking-verb-form(で)
    former-and-latter.2:
      say: P 本館=main+building と=and:〜と 別館=annex に=in:〜に は=TOPIC 、 | M それぞれ=respectively@respectively-with(それぞれ) | S 二十=twenty と=and:〜と 十二=twelve の=LINKER 部屋=room が=SUBJECT | V あります=exist>have 。
      also:
        - P 、 S M V
        - 本館と別館には、部屋がそれぞれ二十と十二あります
        - 本館と別館には、それぞれ部屋が二十と十二あります
        - 別館と本館には、それぞれ十二と二十の部屋があります
        - 本館と別館は、それぞれ二十と十二の部屋があります
        - 本館と別館に、それぞれ二十と十二の部屋があります
        - 本館と別館それぞれには、二十と十二の部屋があります
    former-and-latter.3:
      say: O2 お世辞=flattery と=and:〜と 率直な=candid 批判=criticism の=of どちらか=either>between を=OBJECT | V2 選ばなければ=choose+not+if ならない=must | L2 なら=if:なら 、 | S [ 私=i は=TOPIC ] | O 後者=latter@former-latter-with(前者,後者) を=OBJECT | V 取ります=take>prefer 。
      also:
        - S 、 O2 V2 L2 、 O V
        - O2 V2 L2 、 O S V
        - お世辞と率直な批判、どちらかを選ばなければならないなら、私は後者を取ります
    former-and-latter.4:
      say: S 彼らの=their 息子=son と=and:〜と 娘=daughter は=TOPIC 、 | M それぞれ=respectively@respectively-with(それぞれ) | O 動物学=zoology と=and:〜と 人類学=anthropology を=OBJECT | V 勉強しています=study 。
      also:
        - S 、 O M V
        - 彼らの娘と息子は、それぞれ人類学と動物学を勉強しています
      not: それぞれ > それぞれ を @word-not-needed(を) / それぞれ へ @word-not-needed(へ) / それそれ @respectively-with(それぞれ)
    former-and-latter.5:
      say: S2 [ 私たち=we は=TOPIC ] | O2 木材=wood と=and:〜と 鋼鉄=steel [ の=of 両方=both ] を=OBJECT | V2 検討しました=consider | L2 が=but:〜が 、 | S 後者=latter@former-latter-with(前者,後者) だけ=only が=SUBJECT | C 十分に=sufficiently 丈夫=durable | V でした=be+PAST 。
      also:
        - O2 S2 V2 L2 、 S C V
        - 私たちは木材と鋼鉄を両方検討しましたが、後者だけが十分に丈夫でした
        - 私たちは木材と鋼鉄、両方を検討しましたが、後者だけが十分に丈夫でした
      not: 後者 だけ が > だけ 後者 が @word-after-noun(だけ) / 後者 が だけ @word-before-word(だけ,が) / 後者 しか @negative-concord(しか)
    story.1:
      say: S トム=tom と=and:〜と オマル=omar は=TOPIC 、 | Sb 前者=former-first は=CONTRAST | M 自信を持って=confidently 、 | Sc 後者=latter は=CONTRAST | Mb 間違って=by-mistake 、 | P スープ=soup の=of コンテスト=contest に=in:〜に | V 参加した=take-part 。
    story.2:
      say: S2 トム=tom は=TOPIC | O2 珍しい=rare スパイス=spice の=of 圧巻の=formidable コレクション=collection を=OBJECT 、 | S オマル=omar は=TOPIC | O たった=only:たった>sole 一個=one+CLASSIFIER の=LINKER 玉ねぎ=onion を=OBJECT | V 持ってきた=bring 。
      clauses: 2=main
    story.3:
      say: X@comment-first 誰も=everyone:誰も が=SUBJECT 驚いた=surprised>amazement こと=NOMINALIZER に=to 、 | S 料理人=cook-noun と=and:〜と 教師=teacher:教師 は=TOPIC | M それぞれ=respectively | C 二位=second:二位 と=and:〜と 一位=first:一位 に=to | V なった=become>finish-rank 。
    story.4:
      say: S オマル=omar は=TOPIC 、 | O3 トム=tom の=POSSESSIVE 予備の=spare 鍋=pot を=OBJECT | R3 審査員=judge-contest のもとへ=to:〜のもとへ | V3 運んでいた=carry | L3 と=QUOTATIVE>that-clause | V2 知って=know+CONVERB>discover 、 | V がく然とした=aghast 。
      clauses: 3=O2
    story.5:
      say: S2 トム=tom は=TOPIC | M2 自分=self に=to 負けた=lose-game こと=NOMINALIZER に=about:〜に | C2 寛大=magnanimous | V2 だった=be:だ+PAST | L2 ので=because>so 、 | O メダル=medal は=TOPIC | S トム=tom>he が=SUBJECT 、 | Ob 花=flower は=TOPIC | Sb オマル=omar が=SUBJECT | V 受け取った=receive>keep 。
  questions:
    - オマルはなぜ優勝したのですか。 | 間違ってトムのスープを出したから。 | 珍しいスパイスを使ったから。 | 審査員が玉ねぎ好きだったから。
    - オマルは何を受け取りましたか。 | 花。 | メダル。 | 鍋。

the-last-word:
  title: 締めくくり
  patterns:
    conceding-then-returning:
      name: いったん認めてから自分の主張に戻る
      shape:
        - 確かに … が 、 それでも … V
        - … かもしれません が 、 … V
      notes: concede-return-with(確かに,が) concede-return-with(もちろん,が)
    all-the-more:
      name: いっそう強める理由を挙げる
      shape:
        - … V だけに 、 S+は なおさら C です
        - … V から こそ 、 なおさら C です
      notes: all-the-more-with(だけに) all-the-more-with(からこそ) all-the-more-with(なおさら)
  sentences:
    conceding-then-returning.1:
      say: X2 確かに=admittedly@concede-return-with(確かに,が) | S2 [ この=this ] 方法=method は=TOPIC | C2 時代遅れ=outmoded | V2 です=be | L2 が=but:〜が 、 | T 今でも=still:今でも | M ほかの=other どれ=which:どれ>any より=than [ も=EMPHASIS ] | Mb うまく=well | V 機能します=work-function:機能する 。
      also:
        - (X2 S2) C2 V2 L2 、 (T M) Mb V
        - 確かに時代遅れな方法ですが、今でもほかのどれよりもうまく機能します
      not: です が > が です @linker-last / で が @word-for-this-sense(です,で) / な が @word-for-this-sense(です,な)
    conceding-then-returning.2:
      say: S3 多く=many:多く の=LINKER 作業=task:作業 が=SUBJECT | V3 自動化できる=automate+can | L3 の=NOMINALIZER>that-clause は=TOPIC | C2 事実=fact>true@concede-return-with(のは事実だ,が) | V2 だ=be:だ | L2 が=but:〜が 、 | S 人間の=human 判断力=judgment は=TOPIC | T 依然として=still:依然として>remain | C 何より重要=paramount | V だ=be:だ>remain 。
      clauses: 3=S2
      also:
        - S3 V3 L3 C2 V2 L2 、 T S C V
        - 作業の多くが自動化できるのは事実だが、人間の判断力は依然として何より重要だ
      not: 自動化できる の > 自動化できて の @plain-verb-with(の) / 自動化できる な の @word-not-needed(な) / の 自動化できる @linker-last
    conceding-then-returning.3:
      say: S 彼=he は=TOPIC | C2 世捨て人=recluse | V2 かもしれません=may@concede-return-with(かもしれません,が) | L2 が=but:〜が 、 | O 隣人=neighbor:隣人 の=of 手助け=help-noun:手助け>help を=OBJECT | T [ 一度も=never ] | V 断った=refuse こと=NOMINALIZER は=CONTRAST ありません=exist+not 。
      also:
        - (S C2-V2-L2) (O T) V
        - 彼は世捨て人かもしれませんが、隣人の手助けを断ったことは一度もありません
      not: 世捨て人 > 世捨て人 だ @word-not-needed(だ) / 世捨て人 な @word-not-needed(な) / 世捨て人 です @word-not-needed(です)
    conceding-then-returning.4:
      say: V3 疲れていた=tired+be | L3 の=NOMINALIZER>that-clause は=TOPIC | V2 認める=concede@concede-return-with(のは認める,けど) | L2 けど=but:〜けど 、 | M それ=that:それ で=by:〜で | O 人を見下した=disparaging 発言=remark を=OBJECT | V 正当化できる=excuse-verb+can わけじゃない=not | X [ よ=EMPHASIS ] 。
      clauses: 3=O2
      also: V3 L3 V2 L2 、 O M V X
    conceding-then-returning.5:
      say: X2 もちろん=of-course@concede-return-with(もちろん,が) | S2 ためらい=qualm は=CONTRAST | V2 ありました=exist>have | L2 が=but:〜が 、 | S3 計画=plan が=SUBJECT | V3 成功した=succeed | L3 [ という=that-clause ] | S 事実=fact は=TOPIC | V 変わりません=change-intransitive+not>remain 。
      clauses: 3=in-S
      also:
        - S2 X2 V2 L2 、 S3 V3 L3 S V
        - もちろんためらいがありましたが、計画は成功したという事実は変わりません
    all-the-more.1:
      say: V3 手本にする=emulate | S2 人=person>nobody が=SUBJECT | V2 いなかった=exist:いる+not>have | L2 だけに=because:〜だけに@all-the-more-with(だけに) 、 | S 彼女の=her 成功=success は=TOPIC | M なおさら=all-the-more | C 目覚ましい=remarkable 。
      clauses: 3=in-S2
      also:
        - S 、 V3 S2 V2 L2 M C
        - V3 S2 V2 L2 、 M S C
      not: いなかった だけに > いなくて だけに @form-of-word(いる,いなかった) / いなかった な だけに @word-not-needed(な) / いなかった だけを @fixed-expression(だけに)
    all-the-more.2:
      say: S2 家=house が=SUBJECT | C2 子ども=child で=with:〜で いっぱい=full | V2 だった=be:だ+PAST | L2 だけに=because:〜だけに@all-the-more-with(だけに) 、 | S [ その=that ] 静けさ=silence は=TOPIC | M なおさら=all-the-more | C 不気味=unnerving | V だった=be:だ+PAST 。
      also:
        - S 、 S2 C2 V2 L2 M C V
        - S2 C2 V2 L2 、 M S C V
        - 家は子どもでいっぱいだっただけに、その静けさがなおさら不気味だった
        - その家が子どもでいっぱいだっただけに、静けさはなおさら不気味だった
    all-the-more.3:
      say: C2 お忙しい=busy+HONORIFIC | L2 だけに=because:〜だけに@all-the-more-with(だけに) 、 | O ご訪問=visit-noun+HONORIFIC を=OBJECT | M なおさら=all-the-more | V ありがたく思います=appreciate>value-verb 。
      also:
        - C2 L2 、 M O V
        - O 、 C2 L2 M V
      not: お忙しい だけに > お忙しい な だけに @word-not-needed(な) / お忙しくて だけに @form-needed(ATTRIBUTIVE) / だけに お忙しい @linker-last
    all-the-more.4:
      say: S [ その=that ] 間違い=mistake は=TOPIC 、 | P2 正確さ=accuracy について=about の=LINKER 本=book に=in:〜に | V2 載っている=appear:載る | L2 だけに=because:〜だけに@all-the-more-with(だけに) 、 | M なおさら=all-the-more | C 皮肉=ironic | V だ=be:だ 。
      also: P2 V2 L2 、 (S M) C V
    all-the-more.5:
      say: P2 近隣=vicinity に=in:〜に [ は=TOPIC ] | M2 ほかに=other:ほかに | V2 ない=exist+not | L2 から=because:〜から こそ=EMPHASIS@all-the-more-with(からこそ) 、 | E [ 私たち=we に=for:〜に は=TOPIC ] | M なおさら=all-the-more | S この=this 図書館=library が=SUBJECT | C 必要=necessary>need | V なのです=be+EMPHASIS>need 。
      also:
        - (P2 M2) V2 L2 、 (E M S) C V
        - E 、 P2 M2 V2 L2 、 (M S) C V
        - 近隣にはほかにないからこそ、私たちはなおさらこの図書館が必要なのです
        - 近隣にはほかにないからこそ、私たちはこの図書館がなおさら必要なのです
        - 近隣にほかにないからこそ、この図書館は私たちにはなおさら必要なのです
        - この図書館は、近隣にほかにないからこそ、私たちにはなおさら必要なのです
        - (P2 M2) V2 L2 、 (E S) C V ~M
      not: から こそ > こそ から @word-before-word(から,こそ) / ので こそ @fixed-expression(からこそ) / だ から こそ @word-not-needed(だ)
    story.1:
      say: P2 町=town に=to | V2 来て=come+CONVERB>arrive | T 十年=ten+year 、 | S ミア=mia は=TOPIC | O 友人=friend:友人 全員=all:全員 を=OBJECT | P 夕食=dinner:夕食 に=to | V 招待した=invite 。
    story.2:
      say: X2 確かに=admittedly | O2 皆さん=you-plural:皆さん を=OBJECT | T2 よく=often | V2 お待たせしてきました=wait+CAUSATIVE+HUMBLE | L2 が=but:〜が 、 | T 今夜=tonight は=CONTRAST | S 私=i が=SUBJECT | C 一番乗り=first+arrive | V でした=be+PAST 。
    story.3:
      say: M2 よそ者=stranger として=as | P2 ここ=here へ=to:〜へ | V2 来た=come | L2 だけに=because:〜だけに 、 | S 皆さん=you-plural:皆さん の=POSSESSIVE 友情=friendship は=TOPIC | M なおさら=all-the-more | C 貴重=precious | V です=be 。
    story.4:
      say: M 暗黙の=tacit 了解=agreement:了解 で=by:〜で 、 | S2 レオ=leo が=SUBJECT | O2 ミア=mia>her の=POSSESSIVE 腕時計=watch-noun を=OBJECT | M2 一時間=one+hour | V2 進めておいた=set-clock:進める+ahead | L2 こと=NOMINALIZER>that-clause は=TOPIC 、 | S 誰も=nobody | V 口にしなかった=mention+not 。
      clauses: 2=O
    story.5:
      say: X ミアさん=mia 、 | S あなた=you は=TOPIC | T2 いつも=always | V2 時間を守る=punctual とは=QUOTATIVE 限りません=necessarily:〜とは限らない+not | L2 が=but:〜が 、 | T いつだって=always:いつだって | C 待つ=wait>wait-noun 価値のある=worth 人=person | V です=be 。
  questions:
    - ミアは何を祝っていたのですか。 | 町に来て十年たったこと。 | 誕生日。 | 新しいスタジオ。
    - ミアはなぜ一番に着いたのですか。 | レオが腕時計の時刻を変えていたから。 | タクシーに乗ったから。 | ほかの人たちが道に迷ったから。
