action.continue: გაგრძელება
action.back: უკან
action.close: დახურვა
action.cancel: გაუქმება
action.retry: ხელახლა
action.skip: გამოტოვება
action.start: დაწყება
action.listen: მოსმენა
action.listen-slowly: ნელა მოსმენა
action.clear-search: ძიების გასუფთავება
action.home: კურსზე დაბრუნება
state.loading: იტვირთება…
state.no-results: ვერაფერი მოიძებნა. სცადეთ სხვაგვარად დაწერა.

role.subject: ქვემდებარე
role.verb: ზმნა
role.object: დამატება
role.complement: სახელადი ნაწილი
role.time: დრო
role.place: ადგილი
role.receiver: ადრესატი
role.topic: თემა
role.experiencer: ვისაც ეხება
role.manner: როგორ ან რატომ
role.link: კავშირი
role.other: სხვა

context.by: "ამბობს: {{who}}"
context.to: "ადრესატი: {{who}}"
context.about: "ვისზეა საუბარი: {{who}}"
context.female: "{{name}} (ქალი)"
context.male: "{{name}} (კაცი)"
context.a-man: კაცი
context.a-woman: ქალი
context.men: კაცები
context.women: ქალები
context.a-group: ჯგუფი
context.familiar: შინაურულად
context.polite: თავაზიანად
context.inclusive: „ჩვენ“ მსმენელის ჩათვლით
context.exclusive: „ჩვენ“ მსმენელის გარეშე

gloss.here: "{{literal}}, აქ: {{sense}}"
why.now.first: აქ ეს ნაწილი თავში დგას.
why.now.last: აქ ეს ნაწილი ბოლოში დგას.
why.now.after: აქ ამ ნაწილს წინ უძღვის {{phrase}}.
why.usual.first: უფრო ხშირად ის თავში დგას.
why.usual.last: უფრო ხშირად ის ბოლოში დგას.
why.usual.after: უფრო ხშირად მას წინ უძღვის {{phrase}}.

route.title: აქციეთ სიტყვები წინადადებებად
route.source: ჩემი ენა
route.target: შესასწავლი ენა
route.search: ენის ძიება
route.same: გასაგრძელებლად აირჩიეთ ორი სხვადასხვა ენა.

level.title: საიდან გსურთ დაწყება?
level.skipping: წინა დონეები გამოტოვებულად მოინიშნება. მათ გავლას მაინც შეძლებთ.
level.start: "დაწყება: {{level}}"
level.A1.name: დამწყები
level.A1.can: შემიძლია მარტივად ვისაუბრო ჩემს თავსა და ყოველდღიურობაზე.
level.A2.name: საბაზისო
level.A2.can: შემიძლია ვისაუბრო წარსულსა და გეგმებზე და ავხსნა მიზეზები.
level.B1.name: საშუალო
level.B1.can: შემიძლია აზრების დაკავშირება, პირობის დასახელება და სხვისი ნათქვამის გადმოცემა.
level.B2.name: საშუალოზე მაღალი
level.B2.can: შემიძლია ვისაუბრო წარმოსახვითზე, გამოვხატო სინანული და დავასაბუთო აზრი.
level.C1.name: მაღალი
level.C1.can: შემიძლია მთავარი აზრის ხაზგასმა, ნათქვამის დაზუსტება და მოლაპარაკება.
level.C2.name: სრულყოფილი
level.C2.can: შემიძლია ვისაუბრო ირონიით, ტაქტით, ოფიციალური ან მხატვრული სტილით.

placement.offer: ყოყმანობთ? სცადეთ ხუთი წინადადება
placement.pass: არ ვიცი
placement.result: გირჩევთ, დაიწყოთ {{level}} დონიდან
placement.score: "სწორი პასუხები: {{right}} / {{total}}"
placement.other: სხვა დონის არჩევა

path.power: წინადადების აგების უნარი
path.due: გასამეორებელი
path.growing: "ათვისების პროცესშია: {{number}}"
path.level-share: "{{level}} დონის ათვისებული ყალიბები: {{done}} / {{total}}"
path.resume: გაგრძელება · ნაბიჯი {{step}} / {{total}}
path.free-units: A1 დონის პირველი სამი გაკვეთილი უფასოა.
path.show-free: ნახვა
path.change-route: ენების შეცვლა

status.locked: დაკეტილია
status.premium: პრემიუმი
status.available: ხელმისაწვდომია
status.in-progress: დაწყებულია
status.completed: დასრულებულია
status.skipped: გამოტოვებულია

unit.locked: გასახსნელად დაასრულეთ წინა გაკვეთილი.
unit.leave: შენახვა და გასვლა
unit.progress: პროგრესი
unit.review: გაკვეთილის გამეორება
unit.complete: გაკვეთილი დასრულდა!
unit.level-complete: "{{level}} დონე დასრულდა!"
unit.accuracy: სიზუსტე
unit.sentences: წინადადებები
unit.words: სიტყვები
unit.learned: რაზე ივარჯიშეთ
unit.almost: ცოტაღა დარჩა
unit.almost-why: გაკვეთილის დასასრულებლად საჭიროა {{needed}}. კიდევ ერთი გამეორება დამახსოვრებაში დაგეხმარებათ.
unit.review-again: კიდევ გამეორება

match.title: დააწყვილეთ სიტყვები
match.right: სწორი წყვილია.
match.wrong: ეს ორი ერთმანეთს არ შეესაბამება.

pattern.title: ახალი ყალიბი
pattern.shape: როგორ იგება
pattern.example: მაგალითი

build.title: ააწყვეთ წინადადება
build.answer: თქვენი პასუხი
build.bank: ბარათები
build.check: შემოწმება
build.hint: მინიშნება
build.hint-step: მინიშნება {{step}} / 3
build.hint-role: "შემდეგ მოდის: {{role}}"
build.hint-placed: შემდეგი ბარათია {{word}}.
build.hint-done: არაფერი აკლია. შეამოწმეთ პასუხი.
build.hint-extra: "{{word}} ზედმეტია: წინადადება მანამდე მთავრდება."
build.right: სწორია!
build.wrong: მთლად ასე არა
build.wrong-at: "დააკვირდით ამ ადგილს: {{position}}."
build.missing: რაღაც კიდევ აკლია.
build.tries: დარჩა {{number}} ცდა
build.solution: აი, სწორი პასუხი
build.placed: დაემატა {{word}}.
build.removed: მოიხსნა {{word}}.
build.insert: "ჩასმა ამ სიტყვის წინ: {{word}}"
build.tip: მნიშვნელობის სანახავად ბარათს ხანგრძლივად დააჭირეთ. ჩასასმელად შეეხეთ ადგილს ორ ბარათს შორის.
build.object: ჩემი პასუხი სწორი იყო
build.objected: ჩანიშნულია. ეს პასუხი შეცდომად არ ჩაგეთვლებათ და მას პარამეტრებში ნახავთ.

type.title: აკრიფეთ წინადადება
type.by-reading: შეგიძლიათ ლათინური ასოებითაც აკრიფოთ.
type.show-tiles: ბარათების ჩვენება
type.accents: "დააკვირდით მართლწერას: {{word}}"
type.other-form: "{{typed}} სხვა ფორმაა. დააკვირდით ნიშნებს ასოებზე."
type.other-word: "{{typed}} ამ წინადადებაში არ გვხვდება, ამიტომ პასუხი არ შეფასდა. სცადეთ ხელახლა ან გამოაჩინეთ ბარათები."

listen.title: ააწყვეთ, რაც გესმით
listen.cannot: ახლა ვერ მოვუსმენ

find.title: "შეეხეთ ამ ნაწილს: {{role}}"

xray.button: გარჩევა
xray.title: წინადადების გარჩევა
xray.meaning: მნიშვნელობა
xray.why: რატომ აქ
xray.unsaid: გაითვალისწინეთ
xray.also: ასეც სწორია
xray.more: მეტის ნახვა
xray.clause.main: მთავარი წინადადება
xray.clause.adverbial: დამოკიდებული წინადადება
xray.clause.relative: განსაზღვრებითი წინადადება

word.form: სალექსიკონო ფორმა
word.sentences: წინადადებები ამ სიტყვით

correct.title: იპოვეთ შეცდომა
correct.choose: აირჩიეთ სწორი ვარიანტი
correct.not-here: ეს ნაწილი სწორია. კიდევ დააკვირდით.

story.title: ამბავი
story.tip: თარგმანისა და გარჩევის სანახავად შეეხეთ წინადადებას.
story.question: კითხვა {{number}} / {{total}}
story.translate: თარგმანის ნახვა
story.reread: ამბის ხელახლა წაკითხვა

speak.title: თქვით ხმამაღლა
speak.record: ჩაწერა
speak.stop: შეჩერება
speak.play: მოსმენა
speak.recording: იწერება… 15 წამამდე
speak.private: ჩანაწერი ამ მოწყობილობაზე რჩება და აპიდან გასვლისას იშლება.
speak.reason: მიკროფონით წინადადებას ჩაწერთ და საკუთარ თავს მოუსმენთ. ჩანაწერები მოწყობილობიდან არსად იგზავნება.
speak.denied: მიკროფონი გამორთულია
speak.open-settings: პარამეტრების გახსნა
speak.browser-steps: ბრაუზერის პარამეტრებში ამ საიტს მიკროფონზე წვდომა მიეცით და ხელახლა სცადეთ.
speak.failed: ჩაწერა ვერ მოხერხდა. სცადეთ ხელახლა.
speak.no-voice: მოწყობილობას ამ ენის ხმა არ აქვს. მისი დამატება ტექსტის გახმოვანების პარამეტრებში შეგიძლიათ.

review.title: გამეორება
review.empty: "გასამეორებელი არაფერია. შემდეგი გამეორება: {{time}}"
review.none-yet: გასამეორებელი ჯერ არაფერია. გაკვეთილზე ნასწავლი აქ გამოჩნდება.
review.weakest: სუსტ ყალიბებზე ვარჯიში
review.done: გამეორება დასრულდა!
review.remaining: "დარჩა: {{number}}"
review.more: გაგრძელება

words.title: სიტყვები
words.search: სიტყვის ძიება
words.empty: ნასწავლი სიტყვები აქ დაგროვდება.
words.first-unit: პირველი გაკვეთილის დაწყება
words.strength: "ათვისება: {{box}} / 5"
words.due-now: გასამეორებელია
words.due: "შემდეგი გამეორება: {{date}}"

patterns.title: ყალიბები
patterns.search: ყალიბის ძიება
patterns.practice: ვარჯიში
patterns.mastered: ათვისებულია
patterns.growing: პროცესშია
patterns.new: არ დაწყებულა

progress.title: პროგრესი
progress.power-how: ყალიბი ათვისებულია, როცა მის ხუთივე წინადადებას რამდენიმე დღის განმავლობაში იხსენებთ. მაღალი დონეები უნარს მეტად ზრდის.
progress.mastered: ათვისებული ყალიბები
progress.units: გავლილი გაკვეთილები
progress.of: "{{done}} / {{total}}"
progress.days: ბოლო 30 დღე
progress.streak_one: ზედიზედ {{count}} დღე
progress.streak_other: ზედიზედ {{count}} დღე
progress.studied: "მეცადინეობის დღეები: {{number}}"

paywall.title: გახსენით მთელი კურსი
paywall.levels: ყველა გაკვეთილი, A1-დან C2-მდე
paywall.routes: ყველა ენა, ნებისმიერი მიმართულებით
paywall.offline: ინტერნეტის, რეკლამისა და ანგარიშის გარეშე
paywall.plan: პრემიუმი, წლიური
paywall.price: წელიწადში {{price}}
paywall.trial_one: "{{count}} დღე უფასოდ, შემდეგ წელიწადში {{price}}."
paywall.trial_other: "{{count}} დღე უფასოდ, შემდეგ წელიწადში {{price}}."
paywall.renewal: გამოწერა ყოველწლიურად განახლდება, სანამ არ გააუქმებთ. თანხა რომ არ ჩამოგეჭრათ, გააუქმეთ ის მაღაზიის ანგარიშში წლის ან საცდელი პერიოდის დასრულებამდე სულ მცირე 24 საათით ადრე.
paywall.unavailable: ფასი მიუწვდომელია
paywall.buy: ყიდვა
paywall.restore: შენაძენის აღდგენა
paywall.manage: გამოწერის მართვა
paywall.nothing: აქტიური გამოწერა ვერ მოიძებნა
paywall.pending: შენაძენი დადასტურებას ელოდება. პრემიუმი გაიხსნება, როგორც კი მაღაზია მას დაადასტურებს.
paywall.failed: მაღაზიამ ოპერაცია ვერ შეასრულა.
paywall.active: პრემიუმი აქტიურია
paywall.privacy: კონფიდენციალურობის პოლიტიკა
paywall.terms: გამოყენების პირობები

settings.title: პარამეტრები
settings.routes: თქვენი ენები
settings.routes-note: ენების თითოეული წყვილის პროგრესი ცალკე ინახება.
settings.add-route: ენების დამატება
settings.level: საწყისი დონე
settings.theme: თემა
settings.theme.light: ნათელი
settings.theme.dark: მუქი
settings.theme.colourful: ფერადი
settings.learning: სწავლა
settings.speaking: მეტყველების სავარჯიშოები
settings.readings: გამოთქმა სიტყვების ზემოთ
settings.typing: ნაცნობი წინადადებების აკრეფა გამეორებისას
settings.listening: მოსმენის სავარჯიშოები გამეორებისას
settings.tile-speech: ბარათის გახმოვანება შეხებისას
settings.rate: მეტყველების სიჩქარე
settings.slower: უფრო ნელა
settings.faster: უფრო სწრაფად
settings.data: თქვენი მონაცემები
settings.reset: პროგრესის განულება
settings.reset-ask: განულდეს ამ ენების პროგრესი?
settings.reset-note: მათი გაკვეთილები, გამეორებები და სიტყვები წაიშლება. აღდგენა შეუძლებელი იქნება.

objections.title: პასუხები, რომლებიც სწორად მიგაჩნიათ
objections.note: ისინი ამ მოწყობილობაზე რჩება, თუ თავად არ გაიტანთ.
objections.export: სიის ექსპორტი
objections.clear: სიის გასუფთავება

backup.export: სარეზერვო ასლის ექსპორტი
backup.import: სარეზერვო ასლის იმპორტი
backup.anki: წინადადებების ექსპორტი Anki-სთვის
backup.ask: ჩანაცვლდეს თქვენი პროგრესი ამ ასლით?
backup.made: "შენახვის თარიღი: {{date}}"
backup.summary: "გავლილი გაკვეთილები: {{units}} · გასამეორებელი: {{items}}"
backup.warning: ამ მოწყობილობაზე მთელი პროგრესი ჩანაცვლდება. სარეზერვო ასლში პრემიუმი არ შედის.
backup.confirm: ჩანაცვლება
backup.done: ასლი იმპორტირებულია.
backup.cut-off: ეს ასლი არასრული ან დაზიანებულია. არაფერი შეცვლილა.
backup.foreign: ეს ფაილი ამ აპის სარეზერვო ასლი არ არის. არაფერი შეცვლილა.
backup.newer: ეს ასლი უფრო ახალი ვერსიითაა შექმნილი. ჯერ აპი განაახლეთ. არაფერი შეცვლილა.
backup.too-large: ფაილი 20 მეგაბაიტზე დიდია, ამიტომ სარეზერვო ასლი ვერ იქნება. არაფერი შეცვლილა.
backup.failed: ფაილის გახსნა ან შენახვა ვერ მოხერხდა.

about.title: აპის შესახებ
about.version: ვერსია {{version}}
about.privacy: კონფიდენციალურობა
about.privacy-text: აქ არც ანგარიშია, არც რეკლამა და არც ანალიტიკა. თქვენი პროგრესი და ჩანაწერები ამ მოწყობილობაზე რჩება და ღრუბლოვან ასლებში არ ხვდება. პროგრესის გადასატანად პარამეტრებიდან სარეზერვო ასლი გაიტანეთ.
about.course: როგორ შეიქმნა კურსი
about.course-text: კურსი ხელოვნური ინტელექტის ენობრივმა მოდელებმა დაწერა და შეამოწმა. ის ენის მატარებელს არ შეუმოწმებია, ამიტომ შეიძლება შეცდომებს შეიცავდეს.
about.checked: რამდენად არის შემოწმებული თითოეული ენა
about.reviews: "მოდელის დამოუკიდებელი შემოწმებები: {{number}}"
about.blind-solve: სავარჯიშოების ნაწილი სხვა მოდელმა პასუხების უნახავად შეასრულა.
about.spelled: მართლწერა ლექსიკონით შემოწმდა.
about.not-spelled: მართლწერის შესამოწმებლად სანდო ლექსიკონი ვერ მოიძებნა.
about.least-checked: "ყველაზე ნაკლებად შემოწმებული ენები: {{languages}}"
about.licences: ლიცენზიები
about.licences-text: კურსის ტექსტი ამ აპისთვისაა შექმნილი. აპში გამოყენებულია ღია კოდის ეს პროექტები.

storage.save-failed: პროგრესის შენახვა ვერ მოხერხდა. გაათავისუფლეთ ადგილი და ხელახლა სცადეთ.
storage.blocked: ეს ბრაუზერი მონაცემების შენახვას ბლოკავს, ამიტომ მისი დახურვისას პროგრესი დაიკარგება.
storage.damaged: შენახული პროგრესის ნაწილი დაზიანებულია
storage.damaged-text: შეგიძლიათ გააგრძელოთ იმით, რაც გადარჩა, ან თავიდან დაიწყოთ. არაფერი წაშლილა.
storage.keep: გადარჩენილის დატოვება
storage.reset-keep-route: განულება ენების შენარჩუნებით
storage.reset-all: ყველაფრის განულება
storage.newer: პროგრესი აპის უფრო ახალმა ვერსიამ შეინახა. გასაგრძელებლად განაახლეთ აპი. არაფერი შეცვლილა.

error.title: მოხდა შეცდომა
error.text: შენახული პროგრესი დაცულია.
error.not-found: ასეთი გვერდი არ არსებობს.
error.pack: ეს ენა ვერ ჩაიტვირთა.
