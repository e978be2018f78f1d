first-sentences:
  title: はじめての文
  patterns:
    who-does-what:
      name: 誰が何をするか
      shape: S+は O+を V
      notes: verb-last topic-marker(は) object-marker(を) polite-ending(ます)
      forms:
        - 飲む → 飲みます
        - 話す → 話します
        - 食べる → 食べます
    who-someone-is:
      name: どんな人かを言う
      shape:
        - S+は C です
        - S+は C だ
      notes: topic-marker(は) be-for-identity(です) complement-before-verb
      forms: 学生だ → 学生です
  sentences:
    who-does-what.1:
      say: S ミア=mia は=TOPIC@topic-marker(は) | O お茶=tea を=OBJECT@object-marker(を) | V 飲みます=drink@polite-ending(ます) 。
      also: O S V
      not: お茶 を > を お茶 @word-after-noun(を) / お茶 に / お茶 の @object-marker(を)
    who-does-what.2:
      say: S [ 私=i は=TOPIC ] | O 英語=english を=OBJECT@object-marker(を) | V 話します=speak 。
      also:
        - O S V
        - 英語は話します
      not: 私 は 英語 を > は 私 英語 を @word-after-noun(は) / 私 は を 英語 @word-after-noun(を) / 私 は 英語 に @object-marker(を)
    who-does-what.3:
      say: A [ 私たち=we は=TOPIC@topic-marker(は) ] | S タクシー=taxi が=SUBJECT@verb-takes-preposition(いる,が) | V いる=need:いる | X [ ね=SOFTENER ] 。
      also:
        - S A V X
        - 私たち、タクシーがいるね
        - 私たち、タクシーいるね
        - 私たちはタクシーいるね
        - 私たち、タクシーはいるね
    who-does-what.4:
      say: S オマル=omar は=TOPIC | O パン=bread を=OBJECT@object-marker(を) | V 買います=buy 。
      also: O S V
      not: パン を 買います > 買います パン @verb-last / を パン 買います @word-after-noun(を) / パン を 買います です @word-not-needed(です)
    who-does-what.5:
      say: S 子どもたち=child+PLURAL@plural-with(たち) は=TOPIC | O りんご=apple を=OBJECT@object-marker(を) | V 食べます=eat 。
      also: O S V
      not: りんご を 食べます > 食べます りんご @verb-last / りんご 食べます を @word-after-noun(を) / りんご に 食べます @object-marker(を)
    who-someone-is.1:
      say: S サラ=sara は=TOPIC | C 医者=doctor | V です=be@be-for-identity(です) 。
      not: 医者 です > です 医者 @complement-before-verb / 医者 を です @word-not-needed(を) / 医者 ます @be-for-identity(です)
    who-someone-is.2:
      say: S [ 私=i は=TOPIC ] | C 学生=student | V です=be@be-for-identity(です) 。
      not: は 学生 です > を 学生 です @topic-marker(は) / は です 学生 @complement-before-verb / は 学生 あります @be-for-identity(です)
    who-someone-is.3:
      say: S 彼=he は=TOPIC@topic-marker(は) | C 先生=teacher | V です=be 。
      not: 彼 は > は 彼 @word-after-noun(は) / 彼 を / 彼 に @topic-marker(は)
    who-someone-is.4:
      say: S 僕たち=we:僕たち@form-matches-speaker [ は=TOPIC ] | C ご近所さん=neighbor:ご近所さん | V だ=be:だ@be-for-identity(だ) | X [ ね=SOFTENER ] 。
      also:
        - 僕たちはご近所さんね
        - ご近所さんだね
    who-someone-is.5:
      say: S [ 君=you:君@form-matches-listener は=TOPIC ] | C 画家=artist | V だ=be:だ@be-for-identity(だ) | X [ ね=SOFTENER ] ！
      also:
        - 君、画家だね
        - 画家だね、君は
        - 君は画家ね
    story.1:
      say: S トム=tom と=and:〜と ミア=mia は=TOPIC | C ご近所さん=neighbor:ご近所さん | V です=be 。
    story.2:
      say: S トム=tom は=TOPIC | O 魚=fish を=OBJECT | V 料理します=cook 。
    story.3:
      say: S ミア=mia は=TOPIC | O 窓=window を=OBJECT | V 開けます=open 。
    story.4:
      say: S 猫=cat が=SUBJECT@subject-marker(が) | O 魚=fish を=OBJECT | V 盗みます=steal ！
    story.5:
      say: S トム=tom と=and:〜と ミア=mia は=TOPIC | V 笑います=laugh 。
    story.6:
      say: S 二人=two+person>they は=TOPIC | O パン=bread を=OBJECT | V 食べます=eat 。
    story.7:
      say: S 二人=two+person>they は=TOPIC | T もう=already>now | C 友達=friend | V です=be 。
  questions:
    - 誰が窓を開けますか。 | ミア。 | トム。 | 猫。
    - トムとミアは何を食べますか。 | パン。 | 魚。 | りんご。

daily-life:
  title: 毎日の生活
  patterns:
    saying-when:
      name: 時を言う
      shape:
        - S+は T V
        - S+は T+に V
      notes: time-before-verb time-marker(に) present-for-habit
      forms:
        - 九時 → 九時に
        - 日曜日 → 日曜日に
        - 今日 → 今日
    saying-where:
      name: 場所を言う
      shape:
        - S+は P+で V
        - S+は P+に あります
        - S+は P+に います
      notes: action-place-marker(で) place-marker(に) animate-or-thing(います,あります)
      forms:
        - テーブル → テーブルの上
        - ベッド → ベッドの下
        - 川 → 川の近く
  sentences:
    saying-when.1:
      say: S ニーナ=nina は=TOPIC | T 朝=morning [ に=at:〜に@time-marker(に) ] | V 走ります=run 。
      also: T 、 S V
      not: 朝 に 走ります > 朝 で 走ります / 朝 へ 走ります @time-marker(に) / 走ります に 朝 @time-before-verb
    saying-when.2:
      say: S [ 私=i は=TOPIC ] | T 今日=today@time-before-verb | V 働きます=work 。
      also:
        - T 、 S V
        - 今日は働きます
        - 私、今日は働きます
        - 今日は私、働きます
      not: 今日 > 今日 に @word-not-needed(に) / 今日 を @word-not-needed(を) / 今日 の @word-not-needed(の)
    saying-when.3:
      say: S 銀行=bank は=TOPIC | T 九時=nine+oclock に=at:〜に@time-marker(に) | V 開きます=open:開く 。
      also: T S V
      not: 九時 に > 九時 を / 九時 へ @time-marker(に) / に 九時 @word-after-noun(に)
    saying-when.4:
      say: S [ 僕たち=we:僕たち は=TOPIC ] | T 日曜日=sunday [ に=on:〜に@time-marker(に) ] | O サッカー=soccer [ を=OBJECT ] | V する=do>play | X [ よ=EMPHASIS ] 。
      also:
        - (S T O) V X
        - 日曜日にはサッカーをするよ
        - 僕たち、日曜日にはサッカーをするよ
        - 僕たち、日曜日にサッカーをするよ
        - 日曜日には僕たち、サッカーをするよ
        - 日曜日に僕たち、サッカーをするよ
        - 僕たち、サッカーは日曜日にするよ
        - 僕たち、サッカーを日曜日にするよ
      not: 日曜日 に > 日曜日 へ / 日曜日 を @time-marker(に) / に 日曜日 @word-after-noun(に)
    saying-when.5:
      say: S 彼=he は=TOPIC | T 夜=night [ に=at:〜に@time-marker(に) ] | V 書きます=write 。
      also: T 、 S V
    saying-where.1:
      say: S サラ=sara は=TOPIC | P 病院=hospital で=at@action-place-marker(で) | V 働いています=work 。
      also: P S V
      not: 病院 で > 病院 へ / 病院 を @action-place-marker(で) / で 病院 @word-after-noun(で)
    saying-where.2:
      say: S [ 私=i は=TOPIC ] | P 川=river の=of 近く=near@position-noun(近く) に=at:〜に@place-marker(に) | V 住んでいます=live 。
      also: P S V
      not: の 近く に > の 近く で / の 近く を @verb-takes-preposition(住む,に) / を 近く に @word-needed(の)
    saying-where.3:
      say: S 鍵=key は=TOPIC | P テーブル=table の=of 上=on@position-noun(上) に=at:〜に@place-marker(に) | V あります=exist>be 。
      also:
        - P S V
        - 鍵はテーブルにあります
      not: に あります > へ あります / を あります @place-marker(に) / に います @animate-or-thing(います,あります)
    saying-where.4:
      say: S 猫=cat は=TOPIC | P ベッド=bed の=of 下=under@position-noun(下) で=at@action-place-marker(で) | V 寝ます=sleep 。
      also: P S V
    saying-where.5:
      say: S [ 私たち=we は=TOPIC ] | P 家=home に=at:〜に@place-marker(に) | V いる=exist:いる>be | X [ よ=EMPHASIS ] 。
      also:
        - P S V X
        - 私たち、家にいるよ
      not: に いる > で いる / を いる @place-marker(に) / に ある @animate-or-thing(いる,ある)
    story.1:
      say: S オマル=omar は=TOPIC | P 学校=school で=at | V 働いています=work 。
    story.2:
      say: T 今日=today は=TOPIC | V 寝坊します=wake-up:寝坊する+late-adv 。
      notes: left-unsaid
    story.3:
      say: P バス=bus の=of 中=inside で=at | O 朝ご飯=breakfast を=OBJECT | V 食べます=eat 。
      notes: left-unsaid
    story.4:
      say: T 八時=eight+oclock に=at:〜に は=TOPIC | P 教室=classroom に=in:〜に | V います=exist:いる>be 。
      notes: left-unsaid
    story.5:
      say: L でも=but 、 | P そこ=there に=at:〜に | S 子どもたち=child+PLURAL は=TOPIC | V いません=exist:いる+not>be+not 。
    story.6:
      say: T 九時=nine+oclock に=at:〜に | S サラ=sara が=SUBJECT | V 電話してきます=call 。
    story.7:
      say: X オマル=omar 、 | S 今日=today は=TOPIC | C 祝日=holiday | V だ=be:だ | Xb よ=EMPHASIS ！
  questions:
    - オマルはどこで朝ご飯を食べますか。 | バスの中で。 | 家で。 | 学校で。
    - サラはいつ電話しますか。 | 九時に。 | 八時に。 | 夜に。

yes-and-no:
  title: 「はい」と「いいえ」
  patterns:
    saying-no:
      name: 否定する
      shape:
        - S+は O+を V+ません
        - S+は C ではありません
      notes: negation-with(ません) negative-in-verb
      forms:
        - 食べます → 食べません
        - あります → ありません
        - です → ではありません
    yes-no-questions:
      name: 「はい」か「いいえ」かを尋ねる
      shape:
        - S+は O+を V か
        - S+は O+を V ？
      notes: question-particle-last(か) question-by-intonation left-unsaid
      forms:
        - 話します → 話しますか
        - いる → いる？
  sentences:
    saying-no.1:
      say: S [ 私=i は=TOPIC ] | O 肉=meat を=OBJECT | V 食べません=eat+not@negation-with(ません) 。
      also:
        - O S V
        - 肉は食べません
        - 私、肉は食べません
        - いいえ、私は肉を食べません
      not: 食べません > 食べますない / 食べるません / いいえ 食べます @negation-with(ません)
    saying-no.2:
      say: S ミア=mia は=TOPIC | O コーヒー=coffee を=OBJECT | V 飲みません=drink+not@negation-with(ません) 。
      also: O S V
      not: 飲みません > 飲むません / 飲みない / 飲みますない @form-of-word(飲む,飲みません)
    saying-no.3:
      say: X すみません=sorry 、 | S [ 私=i は=TOPIC ] | V わかりません=understand+not@negation-with(ません) 。
      also: S V 、 X
      not: わかりません > わかるません / わかりない / わかません @form-of-word(わかる,わかりません)
    saying-no.4:
      say: S [ 私たち=we は=TOPIC ] | C 観光客=tourist | V ではありません=be+not@negation-with(ではありません) 。
      also: 私たち、観光客ではありません
      not: ではありません > ですない / ません / でません @negation-with(ではありません)
    saying-no.5:
      say: S 電話=phone は=TOPIC | P かばん=bag [ の=of 中=inside ] に=in:〜に | V ありません=exist+not>be+not@absence-with(ありません) 。
      also: P S V
    yes-no-questions.1:
      say: O 英語=english を=OBJECT | V 話します=speak | X か=QUESTION@question-with(か) 。
      also: 英語話しますか
      notes: left-unsaid
      not: 話します か > か 話します @question-particle-last(か) / 話します です か @word-not-needed(です) / 話すます か @form-of-word(話す,話します)
    yes-no-questions.2:
      say: S 手伝い=help-noun [ は=TOPIC ] | V いる=need:いる@question-by-intonation ？
      notes: left-unsaid
    yes-no-questions.3:
      say: S 電車=train は=TOPIC | P ここ=here に=at:〜に | V 止まります=stop | X か=QUESTION@question-with(か) 。
      also: P S V X
      not: 止まります か > か 止まります @question-particle-last(か) / 止まります です か @word-not-needed(です) / 止まるます か @form-of-word(止まる,止まります)
    yes-no-questions.4:
      say: S レオ=leo は=TOPIC | P ホテル=hotel に=at:〜に | V います=exist:いる>be | X か=QUESTION@question-with(か) 。
      also: P S V X
      not: います か > か います @question-particle-last(か) / あります か @animate-or-thing(います,あります) / いるます か @form-of-word(いる,います)
    yes-no-questions.5:
      say: S 彼ら=they は=TOPIC | O 住所=address を=OBJECT | V 知っています=know | X か=QUESTION@question-with(か) 。
      also: O S V X
    story.1:
      say: S2 猫=cat が=SUBJECT | O2 ご飯=meal:ご飯>eat を=OBJECT | V2 食べない=eat+not | L2 ので=because>and 、 | S シルバさん=mr-silva は=TOPIC | R サラ=sara に=to | V 電話します=call 。
    story.2:
      say: E 猫=cat に=to | S 薬=medicine は=TOPIC | V いります=need:いる | X か=QUESTION 。
    story.3:
      say: X すみません=sorry 、 | V わかりません=know:わかる+not 。
      notes: left-unsaid
    story.4:
      say: T 夕方=evening:夕方 、 | S サラ=sara は=TOPIC | P 庭=garden で=in:〜で | O トム=tom と=and:〜と 猫=cat を=OBJECT | V 見かけます=see:見かける 。
    story.5:
      say: X トム=tom 、 | R 猫=cat に=to | V えさをあげている=feed | Xb の=QUESTION+FAMILIAR ？
    story.6:
      say: X うん=yes:うん 、 | S ミア=mia も=also | V えさをあげている=feed | Xb よ=EMPHASIS 。
    story.7:
      say: X シルバさん=mr-silva 、 | E この=this 猫=cat に=to | S 医者=doctor は=TOPIC | V いりません=need:いる+not | Xb よ=EMPHASIS ！
  questions:
    - サラはどこで猫を見かけますか。 | 庭で。 | ベッドの下で。 | 川の近くで。
    - 誰が猫にえさをあげていますか。 | トムとミア。 | サラとオマル。 | レオとニーナ。

family:
  title: 家族
  patterns:
    having-something:
      name: 持っているものや家族を言う
      shape:
        - S+は O+を 持っています
        - S+は O+を 飼っています
        - E+には S+が います
      notes: have-with(持っています) have-as-existence(います) animate-or-thing(います,あります)
      forms:
        - 車 → 車を持っています
        - 犬 → 犬を飼っています
        - 兄 → 兄がいます
    whose-it-is:
      name: 誰のものかを言う
      shape: S+は … の C です
      notes: possession-with(の) owner-before-thing
      forms:
        - 私 → 私の家族
        - サラ → サラの夫
  sentences:
    having-something.1:
      say: S トム=tom は=TOPIC | O 犬=dog を=OBJECT | V 飼っています=have:飼う@have-with(飼っています) 。
      also: O S V
      not: 犬 を > 犬 に / 犬 の @object-marker(を) / を 犬 @word-after-noun(を)
    having-something.2:
      say: E [ 私=i に=to は=TOPIC ] | S 兄=older-brother が=SUBJECT | V います=exist:いる>have@have-as-existence(います) 。
      also:
        - S E V
        - 私は兄がいます
        - 兄はいます
      not: 兄 が > 兄 を / 兄 へ @subject-marker(が) / が 兄 @word-after-noun(が)
    having-something.3:
      say: S お子さん=child:お子さん@honorific-form(お子さん) [ は=TOPIC ] | V います=exist:いる>have@have-as-existence(います) | X か=QUESTION 。
      notes: left-unsaid
    having-something.4:
      say: E 彼ら=they に=to は=TOPIC | S 娘=daughter が=SUBJECT | V います=exist:いる>have@have-as-existence(います) 。
      also:
        - S E V
        - 彼らは娘がいます
        - 彼らに娘がいます
      not: が います > を います / に います @subject-marker(が) / が します @have-as-existence(います)
    having-something.5:
      say: S [ 僕たち=we:僕たち は=TOPIC ] | O 車=car [ を=OBJECT ] | V 持っていない=have+not@have-with(持っている) | X [ よ=EMPHASIS ] 。
      also:
        - O S V X
        - 車は持っていないよ
        - 僕たち、車は持っていないよ
        - 僕たち、車を持っていないよ
        - 車は僕たち、持っていないよ
    whose-it-is.1:
      say: S これ=this:これ は=TOPIC | C 私=i の=POSSESSIVE@possession-with(の) 家族=family | V です=be 。
      also: 私の家族はこれです
      not: 私 の > の 私 @word-after-noun(の) / 私 を / 私 に @possession-with(の)
    whose-it-is.2:
      say: S オマル=omar は=TOPIC | C サラ=sara の=POSSESSIVE@possession-with(の) 夫=husband | V です=be 。
      also: サラの夫はオマルです
      not: サラ の 夫 > 夫 の サラ @owner-before-thing / サラ 夫 @word-needed(の) / サラ を 夫 @possession-with(の)
    whose-it-is.3:
      say: S これ=this:これ [ は=TOPIC ] | C あなた=you の=POSSESSIVE@possession-with(の) 傘=umbrella ？
      also:
        - C 、 S
        - あなたの傘はこれ
      notes: question-by-intonation
    whose-it-is.4:
      say: S 彼女=she の=POSSESSIVE@possession-with(の) お母さん=mother は=TOPIC | C 看護師=nurse | V です=be 。
      not: 彼女 の > の 彼女 @word-after-noun(の) / 彼女 を / 彼女 な @possession-with(の)
    whose-it-is.5:
      say: S [ 私たち=we の=POSSESSIVE@possession-with(の) ] 親=parent は=TOPIC | O 農場=farm を=OBJECT | V 持っている=have | X [ よ=EMPHASIS ] 。
      also:
        - O S V X
        - 私たちの親は農場持っているよ
        - 私たちの親、農場を持っているよ
    story.1:
      say: S ミア=mia は=TOPIC | P シルバさん=mr-silva の=POSSESSIVE 本=book の=of 中=inside に=in:〜に | O 写真=photo を=OBJECT | V 見つけます=find 。
    story.2:
      say: P 写真=photo の=of 中=inside で=in:〜で 、 | S 若い=young 男の人=man が=SUBJECT | Pb バイク=motorcycle に=on:〜に | V 乗っています=take-transport>be 。
    story.3:
      say: S これ=this:これ は=TOPIC | C 息子さん=son+HONORIFIC | V です=be | X か=QUESTION 。
    story.4:
      say: X いいえ=no 、 | S それ=that:それ は=TOPIC | C 私=i | V です=be | Xb よ=EMPHASIS ！
    story.5:
      say: S2 バイク=motorcycle は=TOPIC | P2 うち=home:うち>my の=POSSESSIVE ガレージ=garage に=in:〜に | V2 あります=exist>be | L2 し=and:〜し 、 | S 鍵=key も=also | V あります=exist>have 。
    story.6:
      say: T 今日=today 、 | S 時間=time は=TOPIC | V あります=exist>have | X か=QUESTION 。
    story.7:
      say: T 午後=afternoon 、 | S 近所の人たち=neighbor+PLURAL は=TOPIC | P2 バイク=motorcycle に=on:〜に | V2 乗った=take-transport>on+motorcycle | O ミア=mia と=and:〜と シルバさん=mr-silva を=OBJECT | V 見かけます=see:見かける ！
      clauses: 2=in-O
  questions:
    - ミアはどこで写真を見つけますか。 | 本の中で。 | かばんの中で。 | ガレージで。
    - 写真の男の人は誰ですか。 | シルバさん。 | シルバさんの息子。 | サラの夫。

at-home:
  title: 家で
  patterns:
    describing-things:
      name: どんな様子かを言う
      shape: S+は C です
      notes: complement-before-verb polite-ending(です)
      forms:
        - 小さい → 小さいです
        - きれいだ → きれいです
    what-is-there:
      name: そこに何があるかを言う
      shape:
        - P+に S+が あります
        - P+に S+が います
      notes: place-marker(に) subject-marker(が) animate-or-thing(います,あります)
      forms:
        - ある → あります → ありません
        - いる → います → いません
  sentences:
    describing-things.1:
      say: S 台所=kitchen は=TOPIC | C 小さい=small | V [ です=be@polite-ending(です) ] 。
      not: 小さい です > です 小さい @complement-before-verb / 小さい だ @word-not-needed(だ) / 小さい ます @word-for-this-sense(です,ます)
    describing-things.2:
      say: S 水=water が=SUBJECT | C 冷たい=cold | V [ です=be@polite-ending(です) ] 。
      not: 冷たい です > 寒い です @word-for-this-sense(冷たい,寒い) / 冷たい だ @word-not-needed(だ) / です 冷たい @complement-before-verb
    describing-things.3:
      say: S [ シルバさん=mr-silva>your の=POSSESSIVE ] 家=house は=TOPIC | C きれい=beautiful | V です=be@polite-ending(です) | X [ ね=SOFTENER ] ！
      also: シルバさん、きれいな家ですね
      not: きれい です > きれい な です @word-not-needed(な) / きれい を です @word-not-needed(を) / です きれい @complement-before-verb
    describing-things.4:
      say: S タオル=towel は=TOPIC | C 清潔=clean | V です=be@polite-ending(です) | X か=QUESTION 。
    describing-things.5:
      say: S [ 私=i は=TOPIC ] | M とても=very | V 疲れています=tired+be@lasting-state(ています) 。
      also:
        - M S V
        - 私、とても疲れています
    what-is-there.1:
      say: P 庭=garden に=in:〜に | S 木=tree が=SUBJECT | V あります=exist@existence-with(あります) 。
      also: S P V
      not: に 木 が あります > で 木 が あります @place-marker(に) / に 木 を あります @subject-marker(が) / に 木 が います @word-for-this-sense(あります,います)
    what-is-there.2:
      say: P 棚=shelf に=on:〜に | S カップ=cup が=SUBJECT@subject-marker(が) | V あります=exist@existence-with(あります) 。
      also: S P V
      not: が あります > が います @animate-or-thing(います,あります) / を あります @subject-marker(が) / が です @existence-with(あります)
    what-is-there.3:
      say: P お風呂場=bathroom に=in:〜に | S シャワー=shower は=TOPIC | V あります=exist@existence-with(あります) | X か=QUESTION 。
      also:
        - S P V X
        - お風呂場にシャワーありますか
        - お風呂場にはシャワーありますか
    what-is-there.4:
      say: P 冷蔵庫=fridge に=in:〜に | S 牛乳=milk が=SUBJECT | V ありません=exist+not@absence-with(ありません) 。
      also: S P V
      not: ありません > いません @animate-or-thing(いません,ありません) / あるません / ではありません @absence-with(ありません)
    what-is-there.5:
      say: P [ 私=i の=POSSESSIVE ] 部屋=room に=in:〜に | S ネズミ=mouse が=SUBJECT | V います=exist:いる@animate-or-thing(います,あります) ！
      also: S P V
      not: に ネズミ が います > に ネズミ が あります @animate-or-thing(います,あります) / で ネズミ が います @place-marker(に) / に ネズミ を います @subject-marker(が)
    story.1:
      say: S2 ミア=mia の=POSSESSIVE 部屋=room>apartment は=TOPIC | C2 すてき=nice | V2 です=be | L2 が=but:〜が 、 | S 椅子=chair が=SUBJECT | V ありません=exist+not 。
    story.2:
      say: S2 今日=today は=TOPIC | C2 誕生日=birthday | V2 です=be | L2 が=but:〜が>and 、 | S ミア=mia>she は=TOPIC | C 一人=alone | V です=be 。
    story.3:
      say: T 夕方=evening:夕方 、 | S 物音=noise が=SUBJECT | V 聞こえます=hear 。
    story.4:
      say: P ドア=door の=of 前=in-front に=at:〜に | S 人=people:人 が=SUBJECT | V います=exist:いる ！
    story.5:
      say: C 近所の人たち=neighbor+PLURAL | V です=be 。
      notes: left-unsaid
    story.6:
      say: S2 トム=tom は=TOPIC | O2 ケーキ=cake を=OBJECT | V2 持ってきて=bring+CONVERB 、 | S みんな=everyone は=TOPIC | O 椅子=chair を=OBJECT | V 持ってきます=bring 。
    story.7:
      say: T2 今=now 、 | S2 部屋=room>apartment は=TOPIC | C2 いっぱい=full | V2 で=be+CONVERB 、 | S ミア=mia は=TOPIC | C 幸せ=happy | V です=be 。
  questions:
    - ドアの前に誰がいますか。 | 近所の人たち。 | ミアの両親。 | ミアのお兄さん。
    - みんなは何を持ってきますか。 | 椅子。 | カップ。 | 本。

food:
  title: 食べ物
  patterns:
    liking-things:
      name: 好きなものを言う
      shape: A+は S+が 好き です
      notes: liked-thing-is-subject(好き) subject-marker(が)
      forms:
        - 好きです → 好きではありません
        - 好きです → 大好きです
    wanting-and-ordering:
      name: ほしいものを言う・注文する
      shape:
        - A+は S+が ほしい です
        - O+を ください
        - O+を お願いします
      notes: want-with(ほしい) liked-thing-is-subject(ほしい) request-with(お願いします)
      forms:
        - ほしい → ほしくない
        - ほしい → ほしがっています
  sentences:
    liking-things.1:
      say: A [ 私=i は=TOPIC ] | S チョコレート=chocolate が=SUBJECT@liked-thing-is-subject(好き) | C 好き=like | V です=be>like 。
      also:
        - S A C V
        - チョコレートは好きです
      not: が 好き です > に 好き です @liked-thing-is-subject(好き) / が 好き ます @word-for-this-sense(です,ます) / が です 好き @complement-before-verb
    liking-things.2:
      say: S チーズ=cheese [ は=TOPIC ] | C 好き=like@liked-thing-is-subject(好き) ？
      notes: left-unsaid question-by-intonation
    liking-things.3:
      say: A [ 私=i の=POSSESSIVE ] 娘=daughter は=TOPIC | S 野菜=vegetable が=SUBJECT@liked-thing-is-subject(好き) | C 好き=like | V ではありません=be+not 。
      also: S A C V
      not: ではありません > ません / ないです / ありません @negation-with(ではありません)
    liking-things.4:
      say: A [ 私たち=we は=TOPIC ] | S この=this レストラン=restaurant が=SUBJECT@liked-thing-is-subject(好き) | C 好き=like | V [ だ=be:だ>like ] | X [ よ=EMPHASIS ] 。
      also:
        - S A C V X
        - 私たち、このレストランが好きだよ
        - 私たち、このレストランは好きだよ
        - 私たち、このレストラン好きだよ
        - このレストランは私たち、好きだよ
    liking-things.5:
      say: A 子どもたち=child+PLURAL は=TOPIC | S アイスクリーム=ice-cream が=SUBJECT@liked-thing-is-subject(大好き) | C 大好き=love | V です=be>love 。
      also: S A C V
      not: が 大好き です > に 大好き です / の 大好き です @liked-thing-is-subject(大好き) / が 大好き します @word-for-this-sense(です,します)
    wanting-and-ordering.1:
      say: A [ 私=i は=TOPIC ] | S サンドイッチ=sandwich が=SUBJECT | C ほしい=want@want-with(ほしい) | V [ です=be>want ] 。
      also: S A C V
      not: が ほしい です > に ほしい です @liked-thing-is-subject(ほしい) / が ほしい ます @word-for-this-sense(です,ます) / が ほしい だ @word-not-needed(だ)
    wanting-and-ordering.2:
      say: S 砂糖=sugar [ は=TOPIC ] | V いります=need:いる>want@word-for-this-sense(いります,ほしい) | X か=QUESTION 。
      notes: left-unsaid
    wanting-and-ordering.3:
      say: S 彼女=she は=TOPIC | O ご飯=rice を=OBJECT | V ほしがっていません=want:ほしがる+not+THIRD_PERSON@word-for-this-sense(ほしがる,ほしい) 。
      also: O S V
    wanting-and-ordering.4:
      say: O サラダ=salad [ を=OBJECT ] | V ください=please:ください>want+please@request-with(ください) 。
      not: サラダ を > サラダ が / サラダ へ @object-marker(を) / を サラダ @word-after-noun(を)
      notes: left-unsaid
    wanting-and-ordering.5:
      say: S [ 私たち=we は=TOPIC ] | O ジュース=juice [ を=OBJECT ] | V お願いします=please>want+please@request-with(お願いします) 。
      also: O S V
      not: ジュース を お願いします > を ジュース お願いします @word-after-noun(を) / ジュース の お願いします @object-marker(を) / ジュース を お願いします です @word-not-needed(です)
    story.1:
      say: S サラ=sara は=TOPIC | V2 おなかがすいて=hungry+CONVERB 、 | O スープ=soup を=OBJECT | V ほしがっています=want:ほしがる 。
    story.2:
      say: S2 オマル=omar が=SUBJECT | V2 料理します=cook | L2 が=but:〜が 、 | S その=that スープ=soup は=TOPIC | C とても=very しょっぱい=salty | V です=be 。
    story.3:
      say: S 僕=i:僕 の=POSSESSIVE スープ=soup 、 | C 好き=like ？
    story.4:
      say: S 器=bowl は=CONTRAST | C 好き=like | V だ=be:だ>like | X よ=EMPHASIS 。
    story.5:
      say: S オマル=omar は=TOPIC | O2 スープ=soup を=OBJECT | V2 味見して=taste-verb+CONVERB 、 | R レストラン=restaurant に=to | V 電話します=call 。
    story.6:
      say: O ピザ=pizza を=OBJECT 一枚=one+CLASSIFIER | V お願いします=please>want+please 。
    story.7:
      say: S ウェイター=waiter は=TOPIC | T もう=already | O 二人=two+person>their の=POSSESSIVE 住所=address を=OBJECT | V 知っています=know 。
  questions:
    - サラは何が好きですか。 | 器。 | スープ。 | パン。
    - オマルは何を注文しますか。 | ピザ。 | サラダ。 | ご飯。

shopping:
  title: 買い物
  patterns:
    what-kind:
      name: どんなものかを言う
      shape:
        - … 白い S+が …
        - S+は いい C です
      notes: adjective-before-noun
      forms:
        - 白い → 白いシャツ
        - 新しい → 新しい靴
        - きれい → きれいなコート
    counting-and-amounts:
      name: 数や量を言う
      shape:
        - S+は O+を M V
        - P+に S+が M あります
      notes: classifier-needed(個) manner-before-verb
      forms:
        - 三 → 三つ
        - 六 → 六個
        - 二 → 二本
  sentences:
    what-kind.1:
      say: A [ 私=i は=TOPIC ] | S 白い=white@adjective-before-noun シャツ=shirt が=SUBJECT | C ほしい=want | V [ です=be>want ] 。
      also: S A C V
      not: 白い シャツ > シャツ 白い @adjective-before-noun / 白い の シャツ @word-not-needed(の) / 白い な シャツ @word-not-needed(な)
    what-kind.2:
      say: A ニーナ=nina は=TOPIC | S 新しい=new@adjective-before-noun 靴=shoe が=SUBJECT | C 必要=necessary>need | V です=be>need 。
      also:
        - S A C V
        - ニーナは新しい靴が必要だ
      not: 新しい 靴 > 靴 新しい @adjective-before-noun / 新しい の 靴 @word-not-needed(の) / 新しい だ 靴 @word-not-needed(だ)
    what-kind.3:
      say: S 大きい=big@adjective-before-noun 箱=box [ は=TOPIC ] | V あります=exist>have | X か=QUESTION 。
    what-kind.4:
      say: A 彼女=she は=TOPIC | S [ その=that ] 赤い=red@adjective-before-noun ワンピース=dress が=SUBJECT | C 好き=like | V です=be>like 。
      also:
        - S A C V
        - 彼女は赤いそのワンピースが好きです
    what-kind.5:
      say: S [ それ=that:それ は=TOPIC ] | C 手頃=affordable>good な=LINKER@modifier-linker(な) 値段=price | V です=be | X [ ね=SOFTENER ] 。
      also:
        - それ、手頃な値段ですね
        - 値段は手頃ですね
      not: 手頃 な 値段 > 手頃 い 値段 / 手頃 に 値段 @modifier-linker(な) / 値段 手頃 な @adjective-before-noun
    counting-and-amounts.1:
      say: S トム=tom は=TOPIC | O トマト=tomato を=OBJECT | M 三つ=three+CLASSIFIER@classifier-needed(つ) | V 買います=buy 。
      also:
        - (S O M) V
        - トムはトマト三つを買います
        - トムはトマト三つ買います
      not: 三つ > 三 @classifier-needed(つ) / 三人 / 三冊 @classifier-for-noun(つ,トマト)
    counting-and-amounts.2:
      say: S 卵=egg [ が=SUBJECT ] | M 六個=six+CLASSIFIER@classifier-for-noun(個,卵) | V いる=need:いる | X [ ね=SOFTENER ] 。
      also:
        - M S V X
        - 卵六個がいるね
      not: 六個 > 六 @classifier-needed(個) / 六人 / 六枚 @classifier-for-noun(個,卵)
      notes: left-unsaid
    counting-and-amounts.3:
      say: O 水=water [ を=OBJECT ] | M 二本=two+CLASSIFIER>two+bottle@classifier-for-noun(本,ボトル) | V ください=please:ください>want 。
      also:
        - M O V
        - 水二本をください
      not: 二本 > 二 @classifier-needed(本) / 二枚 / 二人 @classifier-for-noun(本,ボトル)
    counting-and-amounts.4:
      say: P この=this 通り=street に=on:〜に [ は=TOPIC ] | S 店=store が=SUBJECT | M たくさん=many@manner-before-verb | V あります=exist 。
      also:
        - (P S M) V
        - この通りは、店がたくさんあります
        - この通りは、たくさん店があります
        - この通りに店はたくさんあります
    counting-and-amounts.5:
      say: S [ 私=i は=TOPIC ] | O お金=money を=OBJECT | M 少し=a-little@manner-before-verb | V 持っています=have 。
      also:
        - (S O M) V
        - お金は少し持っています
        - 少しはお金を持っています
        - お金を少しは持っています
    story.1:
      say: S レオ=leo は=TOPIC | O 新しい=new コート=coat を=OBJECT | V ほしがっています=want:ほしがる 。
    story.2:
      say: S レオ=leo>he と=and:〜と ミア=mia は=TOPIC | P 高い=expensive:高い 店=store に=in:〜に | V います=exist:いる>be 。
    story.3:
      say: S レオ=leo は=TOPIC | O 黒い=black コート=coat を=OBJECT 五着=five+CLASSIFIER 、 青い=blue コート=coat を=OBJECT 四着=four+CLASSIFIER | V 試着します=try-on 。
    story.4:
      say: S どの=every コート=coat も=also | V 気に入りません=like:気に入る+not 。
    story.5:
      say: T それから=then 、 | P 椅子=chair の=of 上=on に=at:〜に | O 茶色い=brown コート=coat を=OBJECT | V 見つけます=find>see 。
      notes: left-unsaid
    story.6:
      say: S この=this すてきな=nice>beautiful コート=coat が=SUBJECT | C ほしい=want ！
    story.7:
      say: X レオ=leo 、 | S それ=that:それ は=TOPIC | C あなた=you の=POSSESSIVE 古い=old コート=coat | V だ=be:だ | Xb よ=EMPHASIS 。
  questions:
    - レオは黒いコートを何着試着しますか。 | 五着。 | 四着。 | 二着。
    - レオはどのコートが好きですか。 | 自分の古いコート。 | 青いコート。 | ミアのコート。

getting-to-know-you:
  title: 相手を知る
  patterns:
    asking-what-who:
      name: 「何」「誰」を尋ねる
      shape:
        - S+は 何 を V か
        - S+は 誰 です か
      notes: question-word-in-place question-particle-last(か)
      forms: 勉強していますか → 勉強しているの？
    asking-where-when:
      name: 「どこ」「いつ」を尋ねる
      shape:
        - S+は どこ に V か
        - S+は どこ です か
        - S+は いつ V か
      notes: question-word-in-place question-particle-last(か)
  sentences:
    asking-what-who.1:
      say: S [ ニーナ=nina>you は=TOPIC ] | O 何=what@question-word-in-place [ を=OBJECT ] | V 勉強している=study | X [ の=QUESTION+FAMILIAR ] ？
      also:
        - O S V X
        - ニーナ、何を勉強しているの
      not: 何 を > を 何 @word-after-noun(を) / 何 へ / 何 に @object-marker(を)
    asking-what-who.2:
      say: S お名前=name+HONORIFIC@honorific-form(お) は=TOPIC | C [ 何{なん}=what@question-word-in-place | V です=be | X か=QUESTION ] 。
      not: 何 です か > です 何{なん} か @complement-before-verb / 何{なに} を です か @word-not-needed(を) / 誰 です か @word-for-this-sense(何,誰)
    asking-what-who.3:
      say: S あの=that:あの 背が高い=tall 女の人=woman は=TOPIC | C 誰=who@question-word-in-place | V です=be | X か=QUESTION 。
      also:
        - C V X 、 S
        - 背が高いあの女の人は誰ですか
      not: 誰 です か > です 誰 か @complement-before-verb / 誰 を です か @word-not-needed(を) / 誰 ます か @word-for-this-sense(です,ます)
    asking-what-who.4:
      say: S この=this 言葉=word は=TOPIC | C どういう=what:どういう@word-before-noun(どういう) 意味=meaning>mean | V です=be>mean | X か=QUESTION 。
      also:
        - C V X 、 S
        - この言葉、どういう意味ですか
    asking-what-who.5:
      say: S2 質問=question が=SUBJECT | V2 ある=exist>have | S 人=person>who は=TOPIC | C 誰=who@question-word-in-place | V です=be | X か=QUESTION 。
      clauses: 2=in-S
      also:
        - C V X 、 S2 V2 S
        - 質問がある人は誰
        - 質問ある人は誰ですか
    asking-where-when.1:
      say: S [ ミア=mia>you は=TOPIC ] | P どこ=where@question-word-in-place [ に=at:〜に ] | V 住んでいる=live | X [ の=QUESTION+FAMILIAR ] ？
      also:
        - P S V X
        - ミア、どこに住んでいるの
      not: どこ に > どこ を / どこ が @verb-takes-preposition(住む,に) / に どこ @word-after-noun(に)
    asking-where-when.2:
      say: S パーティー=party は=TOPIC | T いつ=when@question-word-in-place | V 始まります=start:始まる | X か=QUESTION 。
      also: T S V X
      not: いつ > いつ に @word-not-needed(に) / いつ を @word-not-needed(を) / いつ で @word-not-needed(で)
    asking-where-when.3:
      say: S トイレ=restroom は=TOPIC | P どこ=where@question-word-in-place | V です=be | X か=QUESTION 。
      also: P V X 、 S
      not: どこ です > です どこ @verb-last / どこ に です @word-not-needed(に) / どこ を です @word-not-needed(を)
    asking-where-when.4:
      say: S 図書館=library は=TOPIC | T いつ=when@question-word-in-place | V 閉まります=close:閉まる | X か=QUESTION 。
      also: T S V X
    asking-where-when.5:
      say: S お客さん=guest [ は=TOPIC ] | P どこ=where@question-word-in-place に=at:〜に | V いる=exist:いる>be | X [ の=QUESTION+FAMILIAR ] ？
      also:
        - P S V X
        - お客さんはどこ
        - P V X 、 S
    story.1:
      say: S レオ=leo は=TOPIC | P 電車=train の=of 中=inside で=at | M 女の人=woman と=with | V 話します=talk:話す 。
    story.2:
      say: P どこ=where で=at | V 働いています=work | X か=QUESTION 。
      notes: left-unsaid
    story.3:
      say: P 古い=old 橋=bridge の=of 近く=near の=of オフィス=office で=in:〜で | V 働いています=work 。
    story.4:
      say: S2 妹=younger-sister も=also | P2 そこ=there で=at | V2 働いています=work | L2 が=but:〜が>and 、 | S 上司=boss が=SUBJECT | C とても=very 厳しい=strict | V んです=be+EMPHASIS ！
    story.5:
      say: S 妹さん=younger-sister+HONORIFIC の=POSSESSIVE お名前=name+HONORIFIC は=TOPIC | C 何{なん}=what | V です=be | X か=QUESTION 。
    story.6:
      say: S 名前=name は=TOPIC | C ミア=mia | V です=be 。
    story.7:
      say: S 私=i が=SUBJECT | C その=that とても=very 厳しい=strict 上司=boss | V です=be 。
  questions:
    - オフィスはどこにありますか。 | 橋の近く。 | 図書館の近く。 | ホテルの近く。
    - 電車の女の人は誰ですか。 | ミアの上司。 | ミアのお医者さん。 | ミアの近所の人。

in-town:
  title: 町で
  patterns:
    going-and-coming:
      name: 行き先と出発点を言う
      shape:
        - S+は P+に 行きます
        - S+は P+から 来ます
        - P+から P+まで V
      notes: destination-marker(に) source-marker(から) place-before-verb
    giving-instructions:
      name: 指示する
      shape:
        - O+を V+て ください
        - O+を V+ないで ください
      notes: request-with(てください) negative-command-with(ないで)
      forms:
        - 開ける → 開けて
        - 曲がる → 曲がって
        - 待つ → 待って
        - 忘れる → 忘れないで
  sentences:
    going-and-coming.1:
      say: S トム=tom は=TOPIC | P 市場=market に=to@destination-marker(に) | V 行きます=go 。
      also: P S V
      not: 市場 に > 市場 で / 市場 の @destination-marker(に) / に 市場 @word-after-noun(に)
    going-and-coming.2:
      say: S この=this 電車=train は=TOPIC | P パリ=paris から=from@source-marker(から) | V 来ます=come 。
      also: P S V
      not: パリ から > から パリ @word-after-noun(から) / パリ を @source-marker(から) / パリ の から @word-not-needed(の)
    going-and-coming.3:
      say: S この=this バス=bus は=TOPIC | P 空港=airport に=to@destination-marker(に) | V 行きます=go | X か=QUESTION 。
      also: P S V X
      not: 空港 に > 空港 で / 空港 の @destination-marker(に) / に 空港 @word-after-noun(に)
    going-and-coming.4:
      say: S [ 私たち=we は=TOPIC ] | T 土曜日=saturday [ に=on:〜に ] | P ビーチ=beach へ=to:〜へ@destination-marker(へ) | V 行く=go | X [ よ=EMPHASIS ] 。
      also:
        - (S T P) V X
        - 土曜日にはビーチへ行くよ
        - 私たち、土曜日にはビーチへ行くよ
        - 土曜日はビーチに行くよ
        - 私たちは土曜日、ビーチに行くよ
        - 土曜日、私たちはビーチに行くよ
        - 私たち、土曜日にビーチへ行くよ
        - 私たち、土曜日はビーチに行くよ
        - 私たち、土曜日、ビーチに行くよ
        - 土曜日には私たち、ビーチへ行くよ
        - 土曜日に私たち、ビーチへ行くよ
        - 土曜日は私たち、ビーチに行くよ
        - ビーチへは土曜日に行くよ
    going-and-coming.5:
      say: S [ 私=i は=TOPIC ] | P 駅=station から=from@source-marker(から) | Pb オフィス=office まで=to:〜まで@destination-marker(まで) | V 歩きます=walk 。
      also:
        - (S P Pb) V
        - 駅からオフィスまでは歩きます
    giving-instructions.1:
      say: O ドア=door を=OBJECT | V 開けて=open+CONVERB ください=please:ください@request-with(てください) 。
      not: 開けて > 開ける / 開けます / 開けって @form-of-word(開ける,開けて)
    giving-instructions.2:
      say: P 角=corner を=at:〜を | Pb 右=right-direction に=to | V 曲がって=turn+CONVERB ください=please:ください@request-with(てください) 。
      also: Pb P V
      not: 曲がって > 曲がる / 曲がりて / 曲がて @form-of-word(曲がる,曲がって)
    giving-instructions.3:
      say: O 地図=map [ を=OBJECT ] | V 見て=look+IMPERATIVE@form-of-word(見る,見て) 。
    giving-instructions.4:
      say: O チケット=ticket [ を=OBJECT ] | V 忘れないで=forget+not+IMPERATIVE@negative-command-with(ないで) | X [ ね=SOFTENER ] ！
      not: 忘れないで > 忘れないて / 忘れるないで / 忘れませんて @negative-command-with(ないで)
    giving-instructions.5:
      say: P ここ=here で=at | V 待って=wait+CONVERB ください=please:ください@request-with(てください) 。
      not: 待って > 待つ / 待ちて / 待ちます @form-of-word(待つ,待って)
    story.1:
      say: S ミア=mia は=TOPIC | M トム=tom の=POSSESSIVE 犬=dog と=with | P 公園=park に=to | V 行きます=go 。
    story.2:
      say: O2 帰り道=way-route:帰り道+home を=OBJECT | V2 忘れて=forget+CONVERB 、 | R トム=tom に=to | V 電話します=call 。
    story.3:
      say: V 心配しないで=worry+not+IMPERATIVE 、 | O2 犬=dog に=to | V2 ついていって=follow+IMPERATIVE 。
      clauses: 2=main
    story.4:
      say: S 犬=dog は=TOPIC | P 公園=park から=from | Pb 市場=market まで=to:〜まで | V 走ります=run 。
    story.5:
      say: S 犬=dog は=TOPIC | P2 そこ=there に=at:〜に | V2 座って=sit+CONVERB 、 | O 大きい=big 骨=bone を=OBJECT | V 見ています=look 。
    story.6:
      say: S ミア=mia は=TOPIC | T2 十分{じゅっぷん}=ten+minute | V2 待って=wait+CONVERB 、 | T それから=then | O 骨=bone を=OBJECT | V 買います=buy 。
    story.7:
      say: T すると=then:すると>now 、 | S 犬=dog は=TOPIC | O 帰り道=way-route:帰り道+home を=OBJECT | V 思い出します=remember ！
  questions:
    - 犬はどこまで走りますか。 | 市場まで。 | 駅まで。 | ビーチまで。
    - ミアは何を買いますか。 | 骨。 | 地図。 | チケット。

free-time:
  title: 自由な時間
  patterns:
    being-able:
      name: できることを言う
      shape:
        - S+は V+られます
        - A+は S+が V+られます
      notes: form-needed(POTENTIAL) ability-with(られます)
      forms:
        - 泳ぐ → 泳げます
        - 弾く → 弾けます
        - 歌う → 歌えます
        - 食べる → 食べられます
        - する → できます
    how-often:
      name: 頻度を言う
      shape: S+は T O+を V
      notes: frequency-before-verb present-for-habit
      forms:
        - ときどき → よく → いつも
        - 日 → 毎日
        - 週 → 週に一回
  sentences:
    being-able.1:
      say: S [ 私=i は=TOPIC ] | V 泳げます=swim+can@form-needed(POTENTIAL) 。
      not: 泳げます > 泳ぐ できます / できます 泳ぐ / 泳げるます @form-of-word(泳ぐ,泳げます)
    being-able.2:
      say: A オマル=omar は=TOPIC | S ギター=guitar が=SUBJECT | V 弾けます=play-music+can@ability-with(弾けます) 。
      also: S A V
      not: 弾けます > 弾く できます / 弾きられます @form-of-word(弾く,弾けます) / 遊べます @word-for-this-sense(弾く,遊ぶ)
    being-able.3:
      say: S [ トム=tom>you は=TOPIC ] | V 踊れる=dance+can@ability-with(踊れる) | X [ の=QUESTION+FAMILIAR ] ？
      also: トム、踊れるの
    being-able.4:
      say: S [ 私=i の=POSSESSIVE ] 父=father は=TOPIC | V 歌えません=sing+can+not@form-needed(POTENTIAL) 。
      not: 歌えません > 歌う できません / 歌えるません / 歌いられません @form-of-word(歌う,歌えません)
    being-able.5:
      say: S [ 私たち=we は=TOPIC ] | T 明日=tomorrow | V 行ける=go+can>come+can@ability-with(行ける) | X [ よ=EMPHASIS ] 。
      also:
        - T 、 S V X
        - 明日は行けるよ
        - 私たち、明日は行けるよ
        - 私たち、明日行けるよ
        - 明日は私たち、行けるよ
        - 明日、私たち行けるよ
    how-often.1:
      say: S レオ=leo は=TOPIC | T よく=often@frequency-before-verb | V 旅行します=travel 。
      also: T S V
      not: よく > よく に @word-not-needed(に) / よく を @word-not-needed(を) / よく の @word-not-needed(の)
    how-often.2:
      say: S [ 私=i は=TOPIC ] | T 毎日=every+day@time-before-verb | O [ 本=book>read を=OBJECT ] | V 読みます=read 。
      also: (S T O) V
      not: 毎日 > 毎日 に @word-not-needed(に) / 毎日 で @word-not-needed(で) / 毎日 を @word-not-needed(を)
    how-often.3:
      say: S [ 僕たち=we:僕たち は=TOPIC ] | T ときどき=sometimes@frequency-before-verb | O 古い=old 映画=movie [ を=OBJECT ] | V 見る=watch | X [ よ=EMPHASIS ] 。
      also:
        - (S T O) V X
        - 僕たち、ときどき古い映画を見るよ
        - 僕たち、古い映画をときどき見るよ
        - ときどき僕たち、古い映画を見るよ
        - 古い映画はときどき見るよ
    how-often.4:
      say: S 彼女=she は=TOPIC | T いつも=always@frequency-before-verb | P 車=car [ の=of 中=inside ] で=in:〜で | O 音楽=music を=OBJECT | V 聞きます=listen 。
      also: (S T P O) V
    how-often.5:
      say: S 彼女たち=they:彼女たち は=TOPIC | T 週=week [ に=in:〜に>every ] 一回=once:一回@word-before-word(週に,一回) | O テニス=tennis を=OBJECT | V します=do>play 。
      also: (S T O) V
      not: 週 に 一回 > 一回 に 週 @word-before-word(週に,一回) / 週 を 一回 @word-for-this-sense(に,を) / 週 に 一枚 @word-for-this-sense(一回,一枚)
    story.1:
      say: S ニーナ=nina は=TOPIC | T2 よく=often | P2 川=river に=to | V2 行きます=go | L2 が=but:〜が 、 | V 泳げません=swim+can+not 。
    story.2:
      say: S シルバさん=mr-silva は=TOPIC | T 毎朝=every+morning | P そこ=there で=at | V 泳ぎます=swim 。
    story.3:
      say: R 私=i に=to | V 教えて=teach くれません=APPLICATIVE+not>can | X か=QUESTION 。
    story.4:
      say: X はい=yes 、 | L でも=but | A@topic-first 私=i も=also | S 手伝い=help-noun が=SUBJECT | V いります=need:いる 。 | S2 写真=photo が=SUBJECT | V2 送れない=send+can+not んです=EMPHASIS 。
      clauses: 2=main
    story.5:
      say: S 二人=two+person>they は=TOPIC | T 毎週=every+week 土曜日=saturday に=on:〜に | M 一緒に=together | V 練習します=practice-verb 。
    story.6:
      say: S ニーナ=nina は=TOPIC | T もう=already>now | V 泳げます=swim+can 。
    story.7:
      say: L そして=and 、 | S シルバさん=mr-silva は=TOPIC | T 毎日=every+day | O 猫=cat の=of 写真=photo を=OBJECT | M 二十枚=twenty+CLASSIFIER も=EMPHASIS | V 送ります=send ！
  questions:
    - ニーナとシルバさんはいつ一緒に練習しますか。 | 毎週土曜日。 | 毎朝。 | 毎週日曜日。
    - シルバさんの写真には何が写っていますか。 | 猫。 | 庭。 | 川。
