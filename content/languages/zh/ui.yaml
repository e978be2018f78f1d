action.continue: 继续
action.back: 返回
action.close: 关闭
action.cancel: 取消
action.retry: 重试
action.skip: 跳过
action.start: 开始
action.listen: 朗读
action.listen-slowly: 慢速朗读
action.clear-search: 清除搜索
action.home: 返回学习路线
state.loading: 加载中…
state.no-results: 没有找到结果，换个写法试试。

role.subject: 主语
role.verb: 动词
role.object: 宾语
role.complement: 表语
role.time: 时间
role.place: 地点
role.receiver: 接受者
role.topic: 话题
role.experiencer: 当事人
role.manner: 方式或原因
role.link: 连接词
role.other: 其他

context.by: "说话人：{{who}}"
context.to: 对{{who}}说
context.about: 谈到{{who}}
context.female: "{{name}}（女）"
context.male: "{{name}}（男）"
context.a-man: 一名男性
context.a-woman: 一名女性
context.men: 几名男性
context.women: 几名女性
context.a-group: 一群人
context.familiar: 语气随意
context.polite: 语气礼貌
context.inclusive: “我们”包括对方
context.exclusive: “我们”不包括对方

gloss.here: "{{literal}}，这里指：{{sense}}"
why.now.first: 在这里，这部分放在最前面。
why.now.last: 在这里，这部分放在最后。
why.now.after: 在这里，这部分放在{{phrase}}后面。
why.usual.first: 更常见的是放在最前面。
why.usual.last: 更常见的是放在最后。
why.usual.after: 更常见的是放在{{phrase}}后面。

route.title: 把单词连成句子
route.source: 我会说
route.target: 我想学
route.search: 搜索语言
route.same: 请选择两种不同的语言。

level.title: 你想从哪里开始？
level.skipping: 前面的级别会标为已跳过，你仍然可以随时学习。
level.start: 从 {{level}} 开始
level.A1.name: 入门
level.A1.can: 我能简单地介绍自己和日常生活。
level.A2.name: 初级
level.A2.can: 我能谈论过去、制订计划、说明理由。
level.B1.name: 中级
level.B1.can: 我能连贯地表达想法、提出条件、转述别人的话。
level.B2.name: 中高级
level.B2.can: 我能表达假设和遗憾，并阐述观点。
level.C1.name: 高级
level.C1.can: 我能突出重点、把握分寸、与人协商。
level.C2.name: 精通
level.C2.can: 我能运用反讽、委婉的说法，以及正式或文学的语体。

placement.offer: 不确定？做五道题试试
placement.pass: 我不会
placement.result: 建议你从 {{level}} 开始
placement.score: "共 {{total}} 题，答对 {{right}} 题"
placement.other: 选择其他级别

path.power: 造句力
path.due: 待复习
path.growing: "巩固中的句型：{{number}}"
path.level-share: "已掌握 {{level}} 句型：{{done}}/{{total}}"
path.resume: 继续 · 第 {{step}}/{{total}} 步
path.free-units: A1 的前三个单元免费。
path.show-free: 去看看
path.change-route: 切换语言

status.locked: 未解锁
status.premium: 高级版
status.available: 可学习
status.in-progress: 学习中
status.completed: 已完成
status.skipped: 已跳过

unit.locked: 完成上一个单元即可解锁。
unit.leave: 保存并退出
unit.progress: 进度
unit.review: 单元复习
unit.complete: 本单元已完成！
unit.level-complete: "{{level}} 级别已完成！"
unit.accuracy: 正确率
unit.sentences: 句子
unit.words: 单词
unit.learned: 你练习的内容
unit.almost: 就差一点
unit.almost-why: 达到 {{needed}} 才能完成本单元。再复习一遍，记得更牢。
unit.review-again: 再复习一遍

match.title: 单词配对
match.right: 配对成功。
match.wrong: 这两个不是一对。

pattern.title: 新句型
pattern.shape: 句子结构
pattern.example: 例句

build.title: 连词成句
build.answer: 你的答案
build.bank: 词卡
build.check: 检查
build.hint: 提示
build.hint-step: 提示 {{step}}/3
build.hint-role: "接下来是：{{role}}"
build.hint-placed: 下一张词卡是{{word}}。
build.hint-done: 句子已经完整，检查一下答案吧。
build.hint-extra: 句子在{{word}}之前就结束了。
build.right: 答对了！
build.wrong: 不太对
build.wrong-at: 看看第 {{position}} 个位置。
build.missing: 句子还不完整。
build.tries: "还可以试 {{number}} 次"
build.solution: 正确答案
build.placed: 已放入{{word}}。
build.removed: 已移除{{word}}。
build.insert: 插入到{{word}}前面
build.tip: 长按词卡可查看词义。点按两张词卡之间，可在那里插入词卡。
build.object: 我的答案是对的
build.objected: 已记录。这道题不算答错，你可以在“设置”中查看。

type.title: 输入句子
type.by-reading: 也可以用拉丁字母输入。
type.show-tiles: 显示词卡
type.accents: "注意拼写：{{word}}"
type.other-form: "{{typed}}是另一种词形，请留意字母上的符号。"
type.other-word: 这句话用的不是{{typed}}，所以本次不计分。请再试一次，或显示词卡。

listen.title: 拼出你听到的句子
listen.cannot: 现在不方便听

find.title: "点选这个成分：{{role}}"

xray.button: 透视
xray.title: 句子透视
xray.meaning: 意思
xray.why: 为什么放在这里
xray.unsaid: 小知识
xray.also: 也可以这样说
xray.more: 显示更多
xray.clause.main: 主句
xray.clause.adverbial: 从句
xray.clause.relative: 定语从句

word.form: 原形
word.sentences: 含有这个词的句子

correct.title: 点选错误的地方
correct.choose: 选出正确的说法
correct.not-here: 这部分没有错，再找找。

story.title: 故事
story.tip: 点按句子，查看翻译和句子透视。
story.question: 第 {{number}} 题，共 {{total}} 题
story.translate: 显示翻译
story.reread: 再读一遍故事

speak.title: 大声说出来
speak.record: 录音
speak.stop: 停止
speak.play: 回放
speak.recording: 录音中…最长 15 秒
speak.private: 录音只保存在本设备上，退出应用后即删除。
speak.reason: 使用麦克风，你可以录下句子，听听自己的发音。录音绝不会离开你的设备。
speak.denied: 麦克风未开启
speak.open-settings: 打开设置
speak.browser-steps: 请在浏览器设置中允许本网站使用麦克风，然后重试。
speak.failed: 录音失败，请重试。
speak.no-voice: 本设备没有这种语言的语音。你可以在系统的文字转语音设置中添加。

review.title: 复习
review.empty: 暂无待复习内容，下次复习：{{time}}
review.none-yet: 还没有可复习的内容。你在单元里学过的内容会出现在这里。
review.weakest: 练习最薄弱的句型
review.done: 复习完成！
review.remaining: "还需复习：{{number}}"
review.more: 继续复习

words.title: 单词
words.search: 搜索单词
words.empty: 你学过的单词会收录在这里。
words.first-unit: 开始第一单元
words.strength: 熟练度 {{box}}/5
words.due-now: 该复习了
words.due: "下次复习：{{date}}"

patterns.title: 句型
patterns.search: 搜索句型
patterns.practice: 去练习
patterns.mastered: 已掌握
patterns.growing: 巩固中
patterns.new: 未开始

progress.title: 进度
progress.power-how: 在不同的几天里都能想起一个句型的全部五个句子，就算掌握了它。级别越高，增加的造句力越多。
progress.mastered: 已掌握句型
progress.units: 已完成单元
progress.of: "{{done}}/{{total}}"
progress.days: 最近 30 天
progress.streak_other: "连续 {{count}} 天"
progress.studied: "练习天数：{{number}}"

paywall.title: 解锁全部课程
paywall.levels: 从 A1 到 C2 的所有单元
paywall.routes: 所有语言，任意互学
paywall.offline: 可离线使用，无广告，无需账号
paywall.plan: 高级版（包年）
paywall.price: "每年 {{price}}"
paywall.trial_other: 免费试用 {{count}} 天，之后每年 {{price}}。
paywall.renewal: 订阅每年自动续费，直到你取消为止。如不想被扣费，请在当前年度或试用期结束前至少 24 小时，到应用商店账号中取消。
paywall.unavailable: 暂时无法获取价格
paywall.buy: 购买
paywall.restore: 恢复购买
paywall.manage: 管理订阅
paywall.nothing: 未找到有效的订阅
paywall.pending: 你的购买正在等待批准。商店确认后，高级版会立即开通。
paywall.failed: 商店未能完成此操作。
paywall.active: 高级版已开通
paywall.privacy: 隐私政策
paywall.terms: 使用条款

settings.title: 设置
settings.routes: 我的语言
settings.routes-note: 每组语言的进度单独保存。
settings.add-route: 添加语言
settings.level: 起始级别
settings.theme: 主题
settings.theme.light: 浅色
settings.theme.dark: 深色
settings.theme.colourful: 多彩
settings.learning: 学习
settings.speaking: 口语练习
settings.readings: 在单词上方显示读音
settings.typing: 复习时打字输入熟悉的句子
settings.listening: 复习时加入听力练习
settings.tile-speech: 点按词卡时朗读
settings.rate: 语速
settings.slower: 慢一点
settings.faster: 快一点
settings.data: 我的数据
settings.reset: 重置进度
settings.reset-ask: 要重置这组语言的进度吗？
settings.reset-note: 相关的单元、复习和单词记录将被清除，且无法恢复。

objections.title: 你认为正确的答案
objections.note: 除非你导出，否则它们只保存在本设备上。
objections.export: 导出列表
objections.clear: 清空列表

backup.export: 导出备份
backup.import: 导入备份
backup.anki: 导出句子到 Anki
backup.ask: 要用这份备份替换当前进度吗？
backup.made: 保存于 {{date}}
backup.summary: "已完成单元：{{units}} · 复习项：{{items}}"
backup.warning: 本设备上的所有进度都将被替换。备份不包含高级版权益。
backup.confirm: 替换
backup.done: 备份已导入。
backup.cut-off: 这份备份不完整或已损坏。未做任何更改。
backup.foreign: 此文件不是本应用的备份。未做任何更改。
backup.newer: 这份备份来自更新的版本，请先更新应用。未做任何更改。
backup.too-large: 此文件超过 20 MB，不是有效的备份。未做任何更改。
backup.failed: 无法打开或保存文件。

about.title: 关于
about.version: 版本 {{version}}
about.privacy: 隐私
about.privacy-text: 本应用没有账号、广告和数据统计。你的进度和录音只保存在本设备上，不会进入云备份。如需转移进度，请在“设置”中导出备份。
about.course: 课程是如何制作的
about.course-text: 本课程由人工智能语言模型编写和审校，未经母语者审校，因此可能存在错误。
about.checked: 各语言的审校情况
about.reviews: "模型独立审校次数：{{number}}"
about.blind-solve: 另一个模型在不看答案的情况下，完成了抽取的部分练习。
about.spelled: 拼写已对照词典检查。
about.not-spelled: 没有可靠的词典可用于检查拼写。
about.least-checked: "以下语言的审校最少：{{languages}}"
about.licences: 许可证
about.licences-text: 课程文本为本应用原创。本应用使用了以下开源项目。

storage.save-failed: 无法保存进度。请清理存储空间后重试。
storage.blocked: 此浏览器禁止存储数据，关闭后你的进度会丢失。
storage.damaged: 部分已保存的进度已损坏
storage.damaged-text: 你可以保留仍能读取的内容继续学习，也可以重新开始。目前没有删除任何内容。
storage.keep: 保留可读取的内容
storage.reset-keep-route: 重置，但保留我的语言
storage.reset-all: 全部重置
storage.newer: 你的进度是由更新版本的应用保存的，请更新应用后继续。未做任何更改。

error.title: 出错了
error.text: 已保存的进度不受影响。
error.not-found: 此页面不存在。
error.pack: 无法加载这种语言。
