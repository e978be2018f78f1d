action.continue: 次へ
action.back: 戻る
action.close: 閉じる
action.cancel: キャンセル
action.retry: 再試行
action.skip: スキップ
action.start: 始める
action.listen: 聞く
action.listen-slowly: ゆっくり聞く
action.clear-search: 検索をクリア
action.home: コースに戻る
state.loading: 読み込み中…
state.no-results: 見つかりませんでした。別の表記でお試しください。

role.subject: 主語
role.verb: 動詞
role.object: 目的語
role.complement: 補語
role.time: 時
role.place: 場所
role.receiver: 相手
role.topic: 主題
role.experiencer: 当事者
role.manner: 様子・理由
role.link: つなぎ
role.other: その他

context.by: 話し手：{{who}}
context.to: 聞き手：{{who}}
context.about: "{{who}}について"
context.female: "{{name}}（女性）"
context.male: "{{name}}（男性）"
context.a-man: 男性
context.a-woman: 女性
context.men: 複数の男性
context.women: 複数の女性
context.a-group: グループ
context.familiar: くだけた言い方
context.polite: 丁寧な言い方
context.inclusive: 「私たち」は聞き手を含む
context.exclusive: 「私たち」は聞き手を含まない

gloss.here: "{{literal}}（ここでは：{{sense}}）"
why.now.first: ここでは、この部分が最初に来ています。
why.now.last: ここでは、この部分が最後に来ています。
why.now.after: ここでは、この部分が{{phrase}}のあとに来ています。
why.usual.first: 最初に来ることのほうが多いです。
why.usual.last: 最後に来ることのほうが多いです。
why.usual.after: "{{phrase}}のあとに来ることのほうが多いです。"

route.title: 単語を文に組み立てよう
route.source: 話せる言語
route.target: 学ぶ言語
route.search: 言語を検索
route.same: 異なる2つの言語を選んでください。

level.title: どこから始めますか？
level.skipping: 前のレベルはスキップ済みになります。あとから学習することもできます。
level.start: "{{level}}から始める"
level.A1.name: 入門
level.A1.can: 自分や毎日の生活について、簡単なことが言える。
level.A2.name: 初級
level.A2.can: 過去のことや予定を話し、理由を説明できる。
level.B1.name: 中級
level.B1.can: 考えをつなげたり、条件を述べたり、人の話を伝えたりできる。
level.B2.name: 中上級
level.B2.can: 仮定や後悔を表し、筋道を立てて主張できる。
level.C1.name: 上級
level.C1.can: 要点を強調したり、断定を避けたり、交渉したりできる。
level.C2.name: 最上級
level.C2.can: 皮肉や婉曲表現、改まった文体や文学的な文体を使いこなせる。

placement.offer: 迷ったら5つの文でレベルチェック
placement.pass: わからない
placement.result: "{{level}}から始めるのがおすすめです"
placement.score: "{{total}}問中{{right}}問正解"
placement.other: ほかのレベルを選ぶ

path.power: 文の組み立て力
path.due: 復習待ち
path.growing: 練習中の文型：{{number}}
path.level-share: "{{level}}の習得済み文型：{{done}}/{{total}}"
path.resume: 続きから・ステップ{{step}}/{{total}}
path.free-units: A1の最初の3ユニットは無料です。
path.show-free: 表示する
path.change-route: 言語を変更

status.locked: ロック中
status.premium: プレミアム
status.available: 学習可能
status.in-progress: 学習中
status.completed: 完了
status.skipped: スキップ済み

unit.locked: 前のユニットを終えると開きます。
unit.leave: 保存して終了
unit.progress: 進み具合
unit.review: ユニットの復習
unit.complete: ユニット完了！
unit.level-complete: レベル{{level}}修了！
unit.accuracy: 正答率
unit.sentences: 文
unit.words: 単語
unit.learned: 練習した内容
unit.almost: あと少し
unit.almost-why: このユニットの完了には{{needed}}が必要です。もう一度復習して、しっかり身につけましょう。
unit.review-again: もう一度復習

match.title: 単語のペアを選びましょう
match.right: 正しいペアです。
match.wrong: この2つはペアではありません。

pattern.title: 新しい文型
pattern.shape: 文の組み立て
pattern.example: 例文

build.title: 文を組み立てましょう
build.answer: あなたの答え
build.bank: タイル
build.check: 答え合わせ
build.hint: ヒント
build.hint-step: ヒント{{step}}/3
build.hint-role: 次に来るのは：{{role}}
build.hint-placed: 次のタイルは{{word}}です。
build.hint-done: すべてそろっています。答え合わせをしましょう。
build.hint-extra: 文は{{word}}の前で終わります。
build.right: 正解！
build.wrong: おしい！
build.wrong-at: "{{position}}番目を見直しましょう。"
build.missing: まだ足りないものがあります。
build.tries: 残り{{number}}回
build.solution: 正解はこちら
build.placed: "{{word}}を置きました。"
build.removed: "{{word}}を戻しました。"
build.insert: "{{word}}の前に入れる"
build.tip: タイルを長押しすると意味が見られます。タイルの間をタップすると、そこに差し込めます。
build.object: この答えも正しいはず
build.objected: 記録しました。この答えは不正解として数えません。一覧は「設定」で見られます。

type.title: 文を入力しましょう
type.by-reading: ローマ字でも入力できます。
type.show-tiles: タイルを表示
type.accents: つづりに注意：{{word}}
type.other-form: "{{typed}}は別の形です。文字に付く記号を確認しましょう。"
type.other-word: この文では{{typed}}とは別の語を使うため、採点しませんでした。入力し直すか、タイルを表示してください。

listen.title: 聞こえた文を組み立てましょう
listen.cannot: 今は聞けない

find.title: この部分をタップ：{{role}}

xray.button: 分析
xray.title: 文の分析
xray.meaning: 意味
xray.why: この位置の理由
xray.unsaid: ワンポイント
xray.also: こちらも正解
xray.more: もっと見る
xray.clause.main: 主節
xray.clause.adverbial: 従属節
xray.clause.relative: 修飾する節

word.form: 辞書形
word.sentences: この単語を使った文

correct.title: 間違いをタップしましょう
correct.choose: 正しいものを選びましょう
correct.not-here: そこは合っています。もう一度見てみましょう。

story.title: ストーリー
story.tip: 文をタップすると、訳と分析が見られます。
story.question: 問題{{number}}/{{total}}
story.translate: 訳を表示
story.reread: もう一度読む

speak.title: 声に出して言いましょう
speak.record: 録音
speak.stop: 停止
speak.play: 再生
speak.recording: 録音中…（最長15秒）
speak.private: 録音はこの端末にだけ保存され、アプリを離れると削除されます。
speak.reason: 文を録音して自分の声を聞くために、マイクを使います。録音が端末の外に送られることはありません。
speak.denied: マイクがオフになっています
speak.open-settings: 設定を開く
speak.browser-steps: ブラウザの設定でこのサイトにマイクの使用を許可してから、もう一度お試しください。
speak.failed: 録音できませんでした。もう一度お試しください。
speak.no-voice: この端末には、この言語の音声がありません。端末の読み上げ設定で追加できます。

review.title: 復習
review.empty: 今は復習するものがありません。次回：{{time}}
review.none-yet: 復習するものはまだありません。ユニットで学んだ内容がここに出てきます。
review.weakest: 苦手な文型を練習する
review.done: 復習完了！
review.remaining: 残りの復習：{{number}}
review.more: 続ける

words.title: 単語
words.search: 単語を検索
words.empty: 学んだ単語がここにたまっていきます。
words.first-unit: 最初のユニットを始める
words.strength: 定着度{{box}}/5
words.due-now: 復習の時期です
words.due: 次の復習：{{date}}

patterns.title: 文型
patterns.search: 文型を検索
patterns.practice: 練習する
patterns.mastered: 習得済み
patterns.growing: 練習中
patterns.new: 未学習

progress.title: 学習記録
progress.power-how: 5つの文を数日にわたってすべて思い出せたら、その文型は習得済みです。レベルが高いほど、組み立て力が大きく伸びます。
progress.mastered: 習得した文型
progress.units: 完了したユニット
progress.of: "{{done}}/{{total}}"
progress.days: 過去30日間
progress.streak_other: "{{count}}日連続"
progress.studied: 学習した日数：{{number}}日

paywall.title: すべてのコースを学ぼう
paywall.levels: A1からC2までの全ユニット
paywall.routes: すべての言語を、どの組み合わせでも
paywall.offline: オフライン対応、広告なし、アカウント不要
paywall.plan: プレミアム（年額）
paywall.price: 年額{{price}}
paywall.trial_other: "{{count}}日間無料、その後は年額{{price}}です。"
paywall.renewal: サブスクリプションは、解約するまで毎年自動で更新されます。請求を避けるには、契約期間または無料期間が終わる24時間前までに、ストアのアカウントから解約してください。
paywall.unavailable: 価格を取得できません
paywall.buy: 購入する
paywall.restore: 購入を復元
paywall.manage: サブスクリプションを管理
paywall.nothing: 有効なサブスクリプションが見つかりません
paywall.pending: 購入は承認待ちです。ストアで確認され次第、プレミアムをご利用いただけます。
paywall.failed: ストアで処理を完了できませんでした。
paywall.active: プレミアムをご利用中です
paywall.privacy: プライバシーポリシー
paywall.terms: 利用規約

settings.title: 設定
settings.routes: 学習中の言語
settings.routes-note: 学習記録は、言語の組み合わせごとに保存されます。
settings.add-route: 言語を追加
settings.level: 開始レベル
settings.theme: テーマ
settings.theme.light: ライト
settings.theme.dark: ダーク
settings.theme.colourful: カラフル
settings.learning: 学習
settings.speaking: スピーキング練習
settings.readings: 単語の上に発音を表示
settings.typing: 覚えた文は復習で入力する
settings.listening: 復習でリスニング問題を出す
settings.tile-speech: タップしたタイルを読み上げる
settings.rate: 読み上げの速さ
settings.slower: 遅く
settings.faster: 速く
settings.data: データ
settings.reset: 学習記録をリセット
settings.reset-ask: この言語の組み合わせの学習記録をリセットしますか？
settings.reset-note: ユニット・復習・単語の記録が消去されます。この操作は取り消せません。

objections.title: 正しいと思った答え
objections.note: 書き出さない限り、この端末の外には出ません。
objections.export: リストを書き出す
objections.clear: リストを消去

backup.export: バックアップを書き出す
backup.import: バックアップを読み込む
backup.anki: Anki用に文を書き出す
backup.ask: 学習記録をこのバックアップで置き換えますか？
backup.made: 保存日：{{date}}
backup.summary: 完了したユニット：{{units}}・復習項目：{{items}}
backup.warning: この端末の学習記録はすべて置き換えられます。バックアップにプレミアムは含まれません。
backup.confirm: 置き換える
backup.done: バックアップを読み込みました。
backup.cut-off: このバックアップは不完全か、破損しています。データは変更されていません。
backup.foreign: このファイルは、このアプリのバックアップではありません。データは変更されていません。
backup.newer: このバックアップは新しいバージョンで作成されています。先にアプリを更新してください。データは変更されていません。
backup.too-large: このファイルは20MBを超えているため、バックアップではありません。データは変更されていません。
backup.failed: ファイルの読み込み、または保存ができませんでした。

about.title: このアプリについて
about.version: バージョン{{version}}
about.privacy: プライバシー
about.privacy-text: アカウント登録、広告、利用状況の解析はありません。学習記録と録音はこの端末にだけ保存され、クラウドのバックアップにも含まれません。学習記録を移すには、「設定」でバックアップを書き出してください。
about.course: コースの制作について
about.course-text: このコースは、AI言語モデルが執筆・校閲しました。ネイティブスピーカーの確認は受けていないため、誤りが含まれている可能性があります。
about.checked: 各言語の確認状況
about.reviews: 別のモデルによる校閲：{{number}}回
about.blind-solve: 別のモデルが、答えを見ずに問題の一部を解きました。
about.spelled: つづりは辞書と照合済みです。
about.not-spelled: 信頼できる辞書がないため、つづりは照合できていません。
about.least-checked: 確認が最も少ない言語：{{languages}}
about.licences: ライセンス
about.licences-text: コースの文章はこのアプリのオリジナルです。アプリには次のオープンソースの成果物を使用しています。

storage.save-failed: 学習記録を保存できませんでした。空き容量を増やしてから、もう一度お試しください。
storage.blocked: このブラウザでは保存がブロックされているため、閉じると学習記録が失われます。
storage.damaged: 学習記録の一部が破損しています
storage.damaged-text: 読み取れる記録を使って続けるか、最初からやり直すかを選べます。データは消去されていません。
storage.keep: 読み取れる記録を残す
storage.reset-keep-route: 言語設定を残してリセット
storage.reset-all: すべてリセット
storage.newer: 学習記録は新しいバージョンのアプリで保存されています。続けるにはアプリを更新してください。データは変更されていません。

error.title: 問題が発生しました
error.text: 保存済みの学習記録に影響はありません。
error.not-found: このページは存在しません。
error.pack: この言語を読み込めませんでした。
