action.continue: এগিয়ে যান
action.back: পেছনে
action.close: বন্ধ করুন
action.cancel: বাতিল
action.retry: আবার চেষ্টা
action.skip: বাদ দিন
action.start: শুরু করুন
action.listen: শুনুন
action.listen-slowly: ধীরে শুনুন
action.clear-search: সার্চ মুছুন
action.home: কোর্সে ফিরুন
state.loading: লোড হচ্ছে…
state.no-results: কিছু পাওয়া যায়নি। অন্য বানানে খুঁজে দেখুন।

role.subject: কর্তা
role.verb: ক্রিয়া
role.object: কর্ম
role.complement: পূরক
role.time: সময়
role.place: স্থান
role.receiver: প্রাপক
role.topic: প্রসঙ্গ
role.experiencer: সংশ্লিষ্ট ব্যক্তি
role.manner: কীভাবে বা কেন
role.link: যোজক
role.other: অন্যান্য

context.by: "বক্তা: {{who}}"
context.to: "শ্রোতা: {{who}}"
context.about: "প্রসঙ্গ: {{who}}"
context.female: "{{name}} (নারী)"
context.male: "{{name}} (পুরুষ)"
context.a-man: একজন পুরুষ
context.a-woman: একজন নারী
context.men: কয়েকজন পুরুষ
context.women: কয়েকজন নারী
context.a-group: একদল মানুষ
context.familiar: ঘরোয়া
context.polite: সম্মানসূচক
context.inclusive: শ্রোতাসহ “আমরা”
context.exclusive: শ্রোতা বাদে “আমরা”

gloss.here: "{{literal}}, এখানে: {{sense}}"
why.now.first: এখানে এই অংশটি শুরুতে বসেছে।
why.now.last: এখানে এই অংশটি শেষে বসেছে।
why.now.after: এখানে এটি {{phrase}} অংশের পরে বসেছে।
why.usual.first: সাধারণত এটি শুরুতে বসে।
why.usual.last: সাধারণত এটি শেষে বসে।
why.usual.after: সাধারণত এটি {{phrase}} অংশের পরে বসে।

route.title: শব্দ সাজিয়ে বাক্য গড়ুন
route.source: আমার ভাষা
route.target: আমি শিখছি
route.search: ভাষা খুঁজুন
route.same: এগোতে হলে দুটি আলাদা ভাষা বেছে নিন।

level.title: কোথা থেকে শুরু করতে চান?
level.skipping: আগের স্তরগুলো বাদ দেওয়া হিসেবে দেখানো হবে। চাইলে সেগুলোও করতে পারবেন।
level.start: "{{level}} থেকে শুরু করুন"
level.A1.name: হাতেখড়ি
level.A1.can: নিজের আর রোজকার জীবনের সহজ কথা বলতে পারি।
level.A2.name: প্রাথমিক
level.A2.can: অতীতের কথা বলতে, পরিকল্পনা করতে আর কারণ জানাতে পারি।
level.B1.name: মধ্যম
level.B1.can: কথার সঙ্গে কথা জুড়তে, শর্ত দিতে আর অন্যের বক্তব্য জানাতে পারি।
level.B2.name: উচ্চ মধ্যম
level.B2.can: কল্পনা ও আফসোস প্রকাশ করতে আর যুক্তি দিতে পারি।
level.C1.name: উচ্চতর
level.C1.can: কথায় জোর দিতে, মেপে মত জানাতে আর দর-কষাকষি করতে পারি।
level.C2.name: পারদর্শী
level.C2.can: শ্লেষ, কৌশলী কথা আর আনুষ্ঠানিক বা সাহিত্যের ভাষা ব্যবহার করতে পারি।

placement.offer: নিশ্চিত নন? পাঁচটি বাক্য গড়ে দেখুন
placement.pass: জানি না
placement.result: আমাদের পরামর্শ, {{level}} থেকে শুরু করুন
placement.score: "সঠিক উত্তর: {{total}}টির মধ্যে {{right}}টি"
placement.other: অন্য স্তর বেছে নিন

path.power: বাক্য গড়ার শক্তি
path.due: রিভিশন বাকি
path.growing: "যত গঠন শেখা চলছে: {{number}}"
path.level-share: "{{level}} স্তরের আয়ত্ত গঠন: {{total}}টির মধ্যে {{done}}টি"
path.resume: চালিয়ে যান · ধাপ {{step}}/{{total}}
path.free-units: A1 স্তরের প্রথম তিনটি ইউনিট ফ্রি।
path.show-free: সেগুলো দেখুন
path.change-route: ভাষা বদলান

status.locked: লক করা
status.premium: প্রিমিয়াম
status.available: খোলা
status.in-progress: চলছে
status.completed: সম্পন্ন
status.skipped: বাদ দেওয়া

unit.locked: এটি খুলতে আগের ইউনিটটি শেষ করুন।
unit.leave: সেভ করে বের হন
unit.progress: অগ্রগতি
unit.review: ইউনিটের রিভিশন
unit.complete: ইউনিট সম্পন্ন!
unit.level-complete: "{{level}} স্তর সম্পন্ন!"
unit.accuracy: নির্ভুলতা
unit.sentences: বাক্য
unit.words: শব্দ
unit.learned: যা অনুশীলন করলেন
unit.almost: আর একটু বাকি
unit.almost-why: ইউনিটটি শেষ করতে {{needed}} দরকার। আরেকবার রিভিশন দিলে ভালো মনে থাকবে।
unit.review-again: আবার রিভিশন

match.title: শব্দগুলো মেলান
match.right: মিলেছে।
match.wrong: এই দুটি মিলছে না।

pattern.title: নতুন গঠন
pattern.shape: যেভাবে গড়তে হয়
pattern.example: উদাহরণ

build.title: বাক্যটি সাজান
build.answer: আপনার উত্তর
build.bank: শব্দের কার্ড
build.check: যাচাই করুন
build.hint: ইঙ্গিত
build.hint-step: ইঙ্গিত {{step}} (মোট তিনটি)
build.hint-role: "এরপর বসবে: {{role}}"
build.hint-placed: পরের কার্ডটি হলো {{word}}।
build.hint-done: কিছু বাদ পড়েনি। উত্তর যাচাই করুন।
build.hint-extra: বাক্যটি {{word}} শব্দের আগেই শেষ।
build.right: সঠিক!
build.wrong: ঠিক হয়নি
build.wrong-at: "{{position}} নম্বর জায়গাটি দেখুন।"
build.missing: এখনো কিছু বাদ আছে।
build.tries: "সুযোগ বাকি: {{number}}"
build.solution: সঠিক উত্তরটি দেখুন
build.placed: "{{word}} বসানো হয়েছে।"
build.removed: "{{word}} সরানো হয়েছে।"
build.insert: "{{word}} শব্দের আগে বসান"
build.tip: অর্থ দেখতে কার্ড চেপে ধরুন। দুটি কার্ডের মাঝে আরেকটি বসাতে মাঝখানে ট্যাপ করুন।
build.object: আমার উত্তর ঠিক ছিল
build.objected: টুকে রাখা হলো। উত্তরটি ভুল ধরা হবে না; সেটিংসে এটি দেখতে পাবেন।

type.title: বাক্যটি টাইপ করুন
type.by-reading: রোমান হরফেও টাইপ করতে পারেন।
type.show-tiles: কার্ড দেখুন
type.accents: "বানান খেয়াল করুন: {{word}}"
type.other-form: "{{typed}} অন্য একটি রূপ। অক্ষরের চিহ্নগুলো খেয়াল করুন।"
type.other-word: এই বাক্যে {{typed}} নয়, অন্য শব্দ আছে, তাই উত্তরটি যাচাই করা হয়নি। আবার চেষ্টা করুন বা কার্ড দেখুন।

listen.title: শুনে বাক্যটি সাজান
listen.cannot: এখন শুনতে পারব না

find.title: "এই অংশে ট্যাপ করুন: {{role}}"

xray.button: এক্স-রে
xray.title: বাক্যের এক্স-রে
xray.meaning: অর্থ
xray.why: এখানে কেন
xray.unsaid: জেনে রাখুন
xray.also: এভাবেও বলা যায়
xray.more: আরও দেখুন
xray.clause.main: প্রধান খণ্ডবাক্য
xray.clause.adverbial: আশ্রিত খণ্ডবাক্য
xray.clause.relative: বর্ণনামূলক খণ্ডবাক্য

word.form: অভিধানের রূপ
word.sentences: এই শব্দ দিয়ে বাক্য

correct.title: ভুল অংশে ট্যাপ করুন
correct.choose: সেখানে কী বসবে বেছে নিন
correct.not-here: এই অংশটি ঠিক আছে। আবার দেখুন।

story.title: গল্প
story.tip: অনুবাদ ও এক্স-রে দেখতে বাক্যে ট্যাপ করুন।
story.question: প্রশ্ন {{number}}/{{total}}
story.translate: অনুবাদ দেখুন
story.reread: গল্পটি আবার পড়ুন

speak.title: মুখে বলুন
speak.record: রেকর্ড
speak.stop: থামান
speak.play: শুনে দেখুন
speak.recording: রেকর্ড হচ্ছে… সর্বোচ্চ ১৫ সেকেন্ড
speak.private: রেকর্ডিং এই ডিভাইসেই থাকে এবং অ্যাপ থেকে বের হলে মুছে যায়।
speak.reason: মাইক্রোফোন দিয়ে বাক্য রেকর্ড করে নিজের উচ্চারণ শুনতে পারবেন। রেকর্ডিং কখনো ডিভাইসের বাইরে যায় না।
speak.denied: মাইক্রোফোন বন্ধ আছে
speak.open-settings: সেটিংস খুলুন
speak.browser-steps: ব্রাউজারের সেটিংসে এই সাইটকে মাইক্রোফোনের অনুমতি দিয়ে আবার চেষ্টা করুন।
speak.failed: রেকর্ড করা যায়নি। আবার চেষ্টা করুন।
speak.no-voice: এই ডিভাইসে এই ভাষার কোনো ভয়েস নেই। টেক্সট-টু-স্পিচ সেটিংস থেকে যোগ করতে পারেন।

review.title: রিভিশন
review.empty: "এখন কিছু বাকি নেই। পরের রিভিশন: {{time}}"
review.none-yet: এখনো রিভিশনের কিছু নেই। ইউনিটে যা শিখবেন, তা এখানে ফিরে আসবে।
review.weakest: দুর্বল গঠনগুলো অনুশীলন করুন
review.done: রিভিশন শেষ!
review.remaining: "এখনো বাকি: {{number}}"
review.more: চালিয়ে যান

words.title: শব্দ
words.search: শব্দ খুঁজুন
words.empty: আপনার শেখা শব্দগুলো এখানে জমা হবে।
words.first-unit: প্রথম ইউনিট শুরু করুন
words.strength: দখল পাঁচে {{box}}
words.due-now: রিভিশনের সময় হয়েছে
words.due: "পরের রিভিশন: {{date}}"

patterns.title: গঠন
patterns.search: গঠন খুঁজুন
patterns.practice: অনুশীলন করুন
patterns.mastered: আয়ত্ত হয়েছে
patterns.growing: শেখা চলছে
patterns.new: শুরু হয়নি

progress.title: অগ্রগতি
progress.power-how: কয়েক দিন ধরে একটি গঠনের পাঁচটি বাক্যই মনে করতে পারলে সেটি আয়ত্ত হয়। স্তর যত উঁচু, শক্তি তত বেশি বাড়ে।
progress.mastered: আয়ত্ত গঠন
progress.units: সম্পন্ন ইউনিট
progress.of: "{{total}}টির মধ্যে {{done}}টি"
progress.days: গত ৩০ দিন
progress.streak_one: টানা {{count}} দিন
progress.streak_other: টানা {{count}} দিন
progress.studied: "অনুশীলনের দিন: {{number}}"

paywall.title: পুরো কোর্স আনলক করুন
paywall.levels: A1 থেকে C2 পর্যন্ত সব ইউনিট
paywall.routes: যেকোনো ভাষা থেকে যেকোনো ভাষা
paywall.offline: অফলাইনে চলে, বিজ্ঞাপন নেই, অ্যাকাউন্ট লাগে না
paywall.plan: প্রিমিয়াম, বার্ষিক
paywall.price: বছরে {{price}}
paywall.trial_one: "{{count}} দিন ফ্রি, তারপর বছরে {{price}}।"
paywall.trial_other: "{{count}} দিন ফ্রি, তারপর বছরে {{price}}।"
paywall.renewal: বাতিল না করা পর্যন্ত সাবস্ক্রিপশন প্রতিবছর নবায়ন হবে। চার্জ এড়াতে বছর বা ট্রায়াল শেষ হওয়ার অন্তত ২৪ ঘণ্টা আগে স্টোরের অ্যাকাউন্ট থেকে বাতিল করুন।
paywall.unavailable: দাম জানা যাচ্ছে না
paywall.buy: কিনুন
paywall.restore: আগের কেনা ফিরিয়ে আনুন
paywall.manage: সাবস্ক্রিপশন পরিচালনা
paywall.nothing: কোনো চালু সাবস্ক্রিপশন পাওয়া যায়নি
paywall.pending: আপনার পেমেন্ট অনুমোদনের অপেক্ষায় আছে। স্টোর নিশ্চিত করলেই প্রিমিয়াম চালু হবে।
paywall.failed: স্টোর কাজটি শেষ করতে পারেনি।
paywall.active: প্রিমিয়াম চালু আছে
paywall.privacy: গোপনীয়তা নীতি
paywall.terms: ব্যবহারের শর্তাবলি

settings.title: সেটিংস
settings.routes: আপনার ভাষাগুলো
settings.routes-note: প্রতি জোড়া ভাষার অগ্রগতি আলাদা রাখা হয়।
settings.add-route: ভাষা যোগ করুন
settings.level: শুরুর স্তর
settings.theme: থিম
settings.theme.light: লাইট
settings.theme.dark: ডার্ক
settings.theme.colourful: রঙিন
settings.learning: শেখা
settings.speaking: বলার অনুশীলন
settings.readings: শব্দের ওপরে উচ্চারণ
settings.typing: রিভিশনে ভালো জানা বাক্য টাইপ করা
settings.listening: রিভিশনে শোনার অনুশীলন
settings.tile-speech: কার্ডে ট্যাপ করলে উচ্চারণ শোনানো
settings.rate: বলার গতি
settings.slower: ধীরে
settings.faster: দ্রুত
settings.data: আপনার ডেটা
settings.reset: অগ্রগতি রিসেট করুন
settings.reset-ask: এই ভাষাগুলোর অগ্রগতি রিসেট করবেন?
settings.reset-note: এগুলোর ইউনিট, রিভিশন ও শব্দ মুছে যাবে। পরে আর ফিরিয়ে আনা যাবে না।

objections.title: আপনার মতে যেসব উত্তর ঠিক ছিল
objections.note: এক্সপোর্ট না করলে এগুলো এই ডিভাইসেই থাকে।
objections.export: তালিকা এক্সপোর্ট করুন
objections.clear: তালিকা মুছুন

backup.export: ব্যাকআপ এক্সপোর্ট করুন
backup.import: ব্যাকআপ ইমপোর্ট করুন
backup.anki: Anki অ্যাপের জন্য বাক্য এক্সপোর্ট করুন
backup.ask: এখনকার অগ্রগতির জায়গায় এই ব্যাকআপ বসাবেন?
backup.made: "সেভ করার তারিখ: {{date}}"
backup.summary: "সম্পন্ন ইউনিট: {{units}} · রিভিশনের আইটেম: {{items}}"
backup.warning: এই ডিভাইসের সব অগ্রগতি মুছে ব্যাকআপটি বসবে। ব্যাকআপে প্রিমিয়াম থাকে না।
backup.confirm: বদলে দিন
backup.done: ব্যাকআপ ইমপোর্ট হয়েছে।
backup.cut-off: ব্যাকআপটি অসম্পূর্ণ বা নষ্ট। কিছু বদলানো হয়নি।
backup.foreign: ফাইলটি এই অ্যাপের ব্যাকআপ নয়। কিছু বদলানো হয়নি।
backup.newer: ব্যাকআপটি আরও নতুন সংস্করণের। আগে অ্যাপ আপডেট করুন। কিছু বদলানো হয়নি।
backup.too-large: ফাইলটি ২০ মেগাবাইটের চেয়ে বড়, তাই এটি ব্যাকআপ হতে পারে না। কিছু বদলানো হয়নি।
backup.failed: ফাইলটি খোলা বা সেভ করা যায়নি।

about.title: পরিচিতি
about.version: সংস্করণ {{version}}
about.privacy: গোপনীয়তা
about.privacy-text: এতে কোনো অ্যাকাউন্ট, বিজ্ঞাপন বা অ্যানালিটিকস নেই। আপনার অগ্রগতি ও রেকর্ডিং এই ডিভাইসেই থাকে, ক্লাউড ব্যাকআপেও যায় না। অগ্রগতি অন্য ডিভাইসে নিতে সেটিংস থেকে ব্যাকআপ এক্সপোর্ট করুন।
about.course: কোর্সটি যেভাবে তৈরি
about.course-text: কোর্সটি লিখেছে ও পর্যালোচনা করেছে এআই ভাষা মডেল। কোনো মাতৃভাষী এটি দেখে দেননি, তাই ভুল থাকতে পারে।
about.checked: কোন ভাষা কতটা যাচাই হয়েছে
about.reviews: "আলাদা মডেলের পর্যালোচনা: {{number}}"
about.blind-solve: অন্য একটি মডেল উত্তর না দেখে এর কিছু অনুশীলনী সমাধান করেছে।
about.spelled: এর বানান অভিধানের সঙ্গে মিলিয়ে দেখা হয়েছে।
about.not-spelled: এর বানান যাচাইয়ের মতো নির্ভরযোগ্য অভিধান পাওয়া যায়নি।
about.least-checked: "এই ভাষাগুলো সবচেয়ে কম যাচাই হয়েছে: {{languages}}"
about.licences: লাইসেন্স
about.licences-text: কোর্সের লেখা অ্যাপের নিজস্ব। অ্যাপটি বানাতে এই ওপেন সোর্স কাজগুলো ব্যবহার করা হয়েছে।

storage.save-failed: অগ্রগতি সেভ করা যায়নি। কিছু জায়গা খালি করে আবার চেষ্টা করুন।
storage.blocked: এই ব্রাউজারে স্টোরেজ বন্ধ, তাই ব্রাউজার বন্ধ করলে অগ্রগতি হারিয়ে যাবে।
storage.damaged: সেভ করা অগ্রগতির কিছু অংশ নষ্ট হয়েছে
storage.damaged-text: যতটুকু পড়া যাচ্ছে তা নিয়ে এগোতে পারেন, অথবা নতুন করে শুরু করতে পারেন। কিছুই মোছা হয়নি।
storage.keep: যা ঠিক আছে তা রাখুন
storage.reset-keep-route: ভাষাগুলো রেখে রিসেট করুন
storage.reset-all: সব রিসেট করুন
storage.newer: আপনার অগ্রগতি অ্যাপের আরও নতুন সংস্করণে সেভ করা। এগোতে হলে অ্যাপ আপডেট করুন। কিছু বদলানো হয়নি।

error.title: কোথাও সমস্যা হয়েছে
error.text: আপনার সেভ করা অগ্রগতি নিরাপদ আছে।
error.not-found: এই পৃষ্ঠাটি নেই।
error.pack: ভাষাটি লোড করা যায়নি।
