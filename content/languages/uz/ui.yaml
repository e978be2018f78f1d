action.continue: Davom etish
action.back: Orqaga
action.close: Yopish
action.cancel: Bekor qilish
action.retry: Qayta urinish
action.skip: Oʻtkazish
action.start: Boshlash
action.listen: Tinglash
action.listen-slowly: Sekin tinglash
action.clear-search: Qidiruvni tozalash
action.home: Darslarga qaytish
state.loading: Yuklanmoqda…
state.no-results: Hech narsa topilmadi. Boshqacha yozib koʻring.

role.subject: Ega
role.verb: Feʼl
role.object: Toʻldiruvchi
role.complement: Ot kesim
role.time: Payt
role.place: Oʻrin
role.receiver: Oluvchi
role.topic: Mavzu
role.experiencer: Tegishli shaxs
role.manner: Tarz yoki sabab
role.link: Bogʻlovchi
role.other: Boshqa

context.by: "{{who}} gapiryapti"
context.to: "tinglovchi: {{who}}"
context.about: "{{who}} haqida"
context.female: "{{name}} (ayol)"
context.male: "{{name}} (erkak)"
context.a-man: bir erkak
context.a-woman: bir ayol
context.men: erkaklar
context.women: ayollar
context.a-group: bir guruh odam
context.familiar: senlab
context.polite: sizlab
context.inclusive: «biz» — tinglovchi bilan
context.exclusive: «biz» — tinglovchisiz

gloss.here: "{{literal}}, bu yerda: {{sense}}"
why.now.first: Bu yerda bu boʻlak boshida kelgan.
why.now.last: Bu yerda bu boʻlak oxirida kelgan.
why.now.after: Bu yerda bu boʻlak {{phrase}} ketidan kelgan.
why.usual.first: Koʻpincha u boshida keladi.
why.usual.last: Koʻpincha u oxirida keladi.
why.usual.after: Koʻpincha u {{phrase}} ketidan keladi.

route.title: Soʻzlardan gap tuzing
route.source: Men biladigan til
route.target: Men oʻrganayotgan til
route.search: Til qidirish
route.same: Davom etish uchun ikki xil til tanlang.

level.title: Qaysi darajadan boshlaysiz?
level.skipping: Oldingi darajalar oʻtkazib yuborilgan deb belgilanadi. Ularni keyin ham oʻtishingiz mumkin.
level.start: "{{level}} darajasidan boshlash"
level.A1.name: Boshlangʻich
level.A1.can: Oʻzim va kundalik hayotim haqida oddiy gaplar ayta olaman.
level.A2.name: Tayanch
level.A2.can: Oʻtgan voqealar haqida gapira olaman, reja tuzib, sabab keltira olaman.
level.B1.name: Oʻrta
level.B1.can: Fikrlarni bogʻlay olaman, shart qoʻyib, birovning gapini yetkaza olaman.
level.B2.name: Oʻrtadan yuqori
level.B2.can: Faraz qila olaman, afsus bildirib, fikrimni asoslay olaman.
level.C1.name: Yuqori
level.C1.can: Fikrni taʼkidlay olaman, unga aniqlik kiritib, muzokara olib bora olaman.
level.C2.name: Mukammal
level.C2.can: Kinoya, nazokat, rasmiy va badiiy uslubdan foydalana olaman.

placement.offer: Ikkilanyapsizmi? Beshta gap tuzib koʻring
placement.pass: Bilmayman
placement.result: "{{level}} darajasidan boshlashni tavsiya qilamiz"
placement.score: "Toʻgʻri javoblar: {{right}} / {{total}}"
placement.other: Boshqa daraja tanlash

path.power: Gap tuzish kuchi
path.due: takrorlash kerak
path.growing: "Oʻrganilayotgan qoliplar: {{number}}"
path.level-share: "Oʻzlashtirilgan {{level}} qoliplari: {{done}} / {{total}}"
path.resume: Davom etish · qadam {{step}} / {{total}}
path.free-units: A1 darajasining dastlabki uch darsi bepul.
path.show-free: Koʻrsatish
path.change-route: Tillarni almashtirish

status.locked: Yopiq
status.premium: Premium
status.available: Ochiq
status.in-progress: Boshlangan
status.completed: Tugatilgan
status.skipped: Oʻtkazib yuborilgan

unit.locked: Bu darsni ochish uchun oldingisini tugating.
unit.leave: Saqlab chiqish
unit.progress: Natija
unit.review: Darsni takrorlash
unit.complete: Dars tugadi!
unit.level-complete: "{{level}} darajasi tugadi!"
unit.accuracy: Aniqlik
unit.sentences: Gaplar
unit.words: Soʻzlar
unit.learned: Nimalarni mashq qildingiz
unit.almost: Oz qoldi
unit.almost-why: Bu darsni tugatish uchun {{needed}} kerak. Yana bir marta takrorlasangiz, yaxshi esda qoladi.
unit.review-again: Yana takrorlash

match.title: Soʻzlarning juftini toping
match.right: Jufti topildi.
match.wrong: Bu ikkisi mos emas.

pattern.title: Yangi qolip
pattern.shape: Qanday tuziladi
pattern.example: Misol

build.title: Gap tuzing
build.answer: Javobingiz
build.bank: Kartochkalar
build.check: Tekshirish
build.hint: Yordam
build.hint-step: Yordam {{step}} / 3
build.hint-role: "Keyingi boʻlak: {{role}}"
build.hint-placed: Keyingi kartochka — {{word}}.
build.hint-done: Hech narsa tushib qolmagan. Javobingizni tekshiring.
build.hint-extra: Gap {{word}} soʻzidan oldin tugaydi.
build.right: Toʻgʻri!
build.wrong: Biroz xato
build.wrong-at: "{{position}}-oʻringa qarang."
build.missing: Yana nimadir yetishmayapti.
build.tries: "Qolgan urinishlar: {{number}}"
build.solution: Mana toʻgʻri javob
build.placed: "{{word}} qoʻyildi."
build.removed: "{{word}} olib tashlandi."
build.insert: "{{word}} oldiga qoʻyish"
build.tip: Maʼnosini koʻrish uchun kartochkani bosib turing. Oraga soʻz qoʻyish uchun ikki kartochkaning orasini bosing.
build.object: Javobim toʻgʻri edi
build.objected: Qayd etildi. Bu javob xato hisoblanmaydi, uni Sozlamalarda koʻrishingiz mumkin.

type.title: Gapni yozing
type.by-reading: Lotin harflarida yozsangiz ham boʻladi.
type.show-tiles: Kartochkalarni ochish
type.accents: "Imloga eʼtibor bering: {{word}}"
type.other-form: "{{typed}} — boshqa shakl. Harflardagi belgilarga qarang."
type.other-word: Bu gapda {{typed}} emas, boshqa soʻz ishlatilgan, shuning uchun javobingiz baholanmadi. Qayta urinib koʻring yoki kartochkalarni oching.

listen.title: Eshitgan gapingizni tuzing
listen.cannot: Hozir tinglay olmayman

find.title: "Shu boʻlakni bosing: {{role}}"

xray.button: Tahlil
xray.title: Gap tahlili
xray.meaning: Maʼnosi
xray.why: Nega bu oʻrinda
xray.unsaid: Bilib qoʻying
xray.also: Bular ham toʻgʻri
xray.more: Yana koʻrsatish
xray.clause.main: Bosh gap
xray.clause.adverbial: Ergash gap
xray.clause.relative: Aniqlovchi ergash gap

word.form: Lugʻatdagi shakli
word.sentences: Shu soʻz qatnashgan gaplar

correct.title: Xatoni toping
correct.choose: Bu oʻringa mosini tanlang
correct.not-here: Bu qism toʻgʻri. Yana bir qarang.

story.title: Hikoya
story.tip: Tarjimasi va tahlilini koʻrish uchun gapni bosing.
story.question: Savol {{number}} / {{total}}
story.translate: Tarjimani koʻrsatish
story.reread: Hikoyani qayta oʻqish

speak.title: Ovoz chiqarib ayting
speak.record: Yozib olish
speak.stop: Toʻxtatish
speak.play: Eshitish
speak.recording: Yozilmoqda… 15 soniyagacha
speak.private: Ovoz yozuvingiz shu qurilmada qoladi va ilovadan chiqqaningizda oʻchiriladi.
speak.reason: Mikrofon gapni yozib olib, oʻzingizni eshitishingiz uchun kerak. Yozuvlar qurilmangizdan hech qayerga yuborilmaydi.
speak.denied: Mikrofon oʻchiq
speak.open-settings: Sozlamalarni ochish
speak.browser-steps: Brauzer sozlamalarida bu saytga mikrofondan foydalanishga ruxsat bering, keyin qayta urinib koʻring.
speak.failed: Ovoz yozilmadi. Qayta urinib koʻring.
speak.no-voice: Qurilmada bu til uchun ovoz yoʻq. Uni nutq sintezi sozlamalarida qoʻshishingiz mumkin.

review.title: Takrorlash
review.empty: "Hozircha hammasi takrorlangan. Keyingisi: {{time}}"
review.none-yet: Hali takrorlaydigan narsa yoʻq. Darsda oʻrganganlaringiz shu yerda chiqadi.
review.weakest: Qiyin qoliplarni mashq qilish
review.done: Takrorlash tugadi!
review.remaining: "Yana qoldi: {{number}}"
review.more: Davom etish

words.title: Soʻzlar
words.search: Soʻz qidirish
words.empty: Oʻrgangan soʻzlaringiz shu yerda toʻplanadi.
words.first-unit: Birinchi darsni boshlash
words.strength: Mustahkamlik {{box}} / 5
words.due-now: Vaqti keldi
words.due: "Keyingi takrorlash: {{date}}"

patterns.title: Qoliplar
patterns.search: Qolip qidirish
patterns.practice: Mashq qilish
patterns.mastered: Oʻzlashtirilgan
patterns.growing: Oʻrganilmoqda
patterns.new: Boshlanmagan

progress.title: Natijalar
progress.power-how: Qolipning beshala gapini bir necha kun davomida eslay olsangiz, u oʻzlashtirilgan hisoblanadi. Yuqori darajalar koʻproq kuch beradi.
progress.mastered: Oʻzlashtirilgan qoliplar
progress.units: Tugatilgan darslar
progress.of: "{{done}} / {{total}}"
progress.days: Oxirgi 30 kun
progress.streak_one: Ketma-ket {{count}} kun
progress.streak_other: Ketma-ket {{count}} kun
progress.studied: "Mashq qilingan kunlar: {{number}}"

paywall.title: Butun kursni oching
paywall.levels: A1 dan C2 gacha barcha darslar
paywall.routes: Barcha tillar, istalgan yoʻnalishda
paywall.offline: Internetsiz, reklamasiz va roʻyxatdan oʻtmasdan
paywall.plan: Premium, yillik
paywall.price: Yiliga {{price}}
paywall.trial_one: "{{count}} kun bepul, keyin yiliga {{price}}."
paywall.trial_other: "{{count}} kun bepul, keyin yiliga {{price}}."
paywall.renewal: Obuna bekor qilinmaguncha har yili uzaytiriladi. Pul yechilmasligi uchun yil yoki sinov muddati tugashidan kamida 24 soat oldin uni doʻkondagi hisobingizda bekor qiling.
paywall.unavailable: Narx nomaʼlum
paywall.buy: Sotib olish
paywall.restore: Xaridni tiklash
paywall.manage: Obunani boshqarish
paywall.nothing: Faol obuna topilmadi
paywall.pending: Xaridingiz tasdiqlanishi kutilmoqda. Doʻkon tasdiqlashi bilan Premium ochiladi.
paywall.failed: Doʻkon bu amalni bajara olmadi.
paywall.active: Premium faol
paywall.privacy: Maxfiylik siyosati
paywall.terms: Foydalanish shartlari

settings.title: Sozlamalar
settings.routes: Tillaringiz
settings.routes-note: Har bir til juftligi uchun natijalar alohida saqlanadi.
settings.add-route: Til qoʻshish
settings.level: Boshlash darajasi
settings.theme: Koʻrinish
settings.theme.light: Yorugʻ
settings.theme.dark: Qorongʻi
settings.theme.colourful: Rang-barang
settings.learning: Oʻrganish
settings.speaking: Gapirish mashqlari
settings.readings: Soʻzlar ustida talaffuzi
settings.typing: Takrorlashda tanish gaplarni yozish
settings.listening: Takrorlashda tinglash mashqlari
settings.tile-speech: Bosilgan kartochkani oʻqib berish
settings.rate: Nutq tezligi
settings.slower: Sekinroq
settings.faster: Tezroq
settings.data: Maʼlumotlaringiz
settings.reset: Natijalarni oʻchirish
settings.reset-ask: Bu tillar boʻyicha natijalar oʻchirilsinmi?
settings.reset-note: Ulardagi darslar, takrorlashlar va soʻzlar oʻchiriladi. Buni ortga qaytarib boʻlmaydi.

objections.title: Siz toʻgʻri deb hisoblagan javoblar
objections.note: Eksport qilmasangiz, ular faqat shu qurilmada qoladi.
objections.export: Roʻyxatni eksport qilish
objections.clear: Roʻyxatni tozalash

backup.export: Zaxira nusxa olish
backup.import: Zaxira nusxadan tiklash
backup.anki: Gaplarni Anki uchun eksport qilish
backup.ask: Natijalaringiz shu zaxira nusxa bilan almashtirilsinmi?
backup.made: "Saqlangan sana: {{date}}"
backup.summary: "Tugatilgan darslar: {{units}} · Takrorlash mashqlari: {{items}}"
backup.warning: Bu qurilmadagi barcha natijalar almashtiriladi. Premium zaxira nusxaga kirmaydi.
backup.confirm: Almashtirish
backup.done: Zaxira nusxadan tiklandi.
backup.cut-off: Bu zaxira nusxa chala yoki buzilgan. Hech narsa oʻzgartirilmadi.
backup.foreign: Bu fayl ushbu ilovaning zaxira nusxasi emas. Hech narsa oʻzgartirilmadi.
backup.newer: Bu zaxira nusxa yangiroq versiyada olingan. Avval ilovani yangilang. Hech narsa oʻzgartirilmadi.
backup.too-large: Bu faylning hajmi 20 MB dan katta, demak, u zaxira nusxa emas. Hech narsa oʻzgartirilmadi.
backup.failed: Faylni ochib yoki saqlab boʻlmadi.

about.title: Ilova haqida
about.version: Versiya {{version}}
about.privacy: Maxfiylik
about.privacy-text: Ilovada hisob, reklama va analitika yoʻq. Natijalaringiz va ovoz yozuvlaringiz shu qurilmada qoladi, bulutdagi zaxira nusxalarga tushmaydi. Natijalarni koʻchirish uchun Sozlamalarda zaxira nusxa oling.
about.course: Kurs qanday yaratilgan
about.course-text: Kursni sunʼiy intellekt til modellari yozgan va tekshirgan. Uni ona tili shu til boʻlgan kishilar tekshirmagan, shuning uchun xatolar uchrashi mumkin.
about.checked: Har bir til qay darajada tekshirilgan
about.reviews: "Mustaqil model tekshiruvlari: {{number}}"
about.blind-solve: Boshqa model mashqlarning bir qismini javoblarni koʻrmasdan yechib chiqqan.
about.spelled: Imlosi lugʻat asosida tekshirilgan.
about.not-spelled: Imlosini tekshirish uchun ishonchli lugʻat topilmadi.
about.least-checked: "Eng kam tekshirilgan tillar: {{languages}}"
about.licences: Litsenziyalar
about.licences-text: Kurs matni ilovaning oʻziga tegishli. Ilova quyidagi ochiq kodli ishlanmalar asosida yaratilgan.

storage.save-failed: Natijalaringiz saqlanmadi. Xotiradan joy boʻshatib, qayta urinib koʻring.
storage.blocked: Bu brauzer maʼlumot saqlashga ruxsat bermaydi, shuning uchun uni yopganingizda natijalaringiz yoʻqoladi.
storage.damaged: Saqlangan natijalarning bir qismi buzilgan
storage.damaged-text: Butun qolgan maʼlumotlar bilan davom etishingiz yoki boshidan boshlashingiz mumkin. Hech narsa oʻchirilmadi.
storage.keep: Butun qolganini saqlash
storage.reset-keep-route: Tillardan boshqasini oʻchirish
storage.reset-all: Hammasini oʻchirish
storage.newer: Natijalaringiz ilovaning yangiroq versiyasida saqlangan. Davom etish uchun ilovani yangilang. Hech narsa oʻzgartirilmadi.

error.title: Xatolik yuz berdi
error.text: Saqlangan natijalaringizga zarar yetmadi.
error.not-found: Bunday sahifa yoʻq.
error.pack: Bu tilni yuklab boʻlmadi.
