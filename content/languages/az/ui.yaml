action.continue: Davam et
action.back: Geri
action.close: Bağla
action.cancel: Ləğv et
action.retry: Təkrar cəhd
action.skip: Keç
action.start: Başla
action.listen: Dinlə
action.listen-slowly: Yavaş dinlə
action.clear-search: Axtarışı təmizlə
action.home: Dərslərə qayıt
state.loading: Yüklənir…
state.no-results: Heç nə tapılmadı. Başqa cür yazın.

role.subject: Mübtəda
role.verb: Feil
role.object: Tamamlıq
role.complement: İsmi xəbər
role.time: Zaman
role.place: Yer
role.receiver: Alan şəxs
role.topic: Mövzu
role.experiencer: Aid olduğu şəxs
role.manner: Tərz, səbəb
role.link: Bağlayıcı
role.other: Digər

context.by: "Danışan: {{who}}"
context.to: "dinləyən: {{who}}"
context.about: "{{who}} haqqında"
context.female: "{{name}} (q)"
context.male: "{{name}} (k)"
context.a-man: bir kişi
context.a-woman: bir qadın
context.men: kişilər
context.women: qadınlar
context.a-group: bir qrup
context.familiar: qeyri-rəsmi
context.polite: nəzakətli
context.inclusive: dinləyənlə birlikdə «biz»
context.exclusive: dinləyənsiz «biz»

gloss.here: "{{literal}}, burada: {{sense}}"
why.now.first: Burada bu hissə əvvəldə gəlir.
why.now.last: Burada bu hissə sonda gəlir.
why.now.after: Burada bu hissə {{phrase}} ifadəsindən sonra gəlir.
why.usual.first: Çox vaxt əvvəldə gəlir.
why.usual.last: Çox vaxt sonda gəlir.
why.usual.after: Çox vaxt {{phrase}} ifadəsindən sonra gəlir.

route.title: Sözlərdən cümlə qurun
route.source: Danışdığım dil
route.target: Öyrəndiyim dil
route.search: Dil axtar
route.same: Davam etmək üçün iki fərqli dil seçin.

level.title: Haradan başlamaq istəyirsiniz?
level.skipping: Əvvəlki səviyyələr buraxılmış sayılır. Onları istənilən vaxt keçə bilərsiniz.
level.start: "{{level}} ilə başla"
level.A1.name: Başlanğıc
level.A1.can: Özüm və gündəlik həyatım haqqında sadə cümlələr deyə bilirəm.
level.A2.name: İbtidai
level.A2.can: Keçmişdən danışa, plan qura və səbəb göstərə bilirəm.
level.B1.name: Orta
level.B1.can: Fikirləri əlaqələndirə, şərt qoya və başqasının sözünü çatdıra bilirəm.
level.B2.name: Ortadan yuxarı
level.B2.can: Fərziyyə irəli sürə, təəssüf bildirə və fikrimi əsaslandıra bilirəm.
level.C1.name: Yüksək
level.C1.can: Fikrimi vurğulaya, dəqiqləşdirə və danışıqlar apara bilirəm.
level.C2.name: Mükəmməl
level.C2.can: Kinayə və nəzakətlə, rəsmi və ya bədii üslubda danışa bilirəm.

placement.offer: Əmin deyilsiniz? Beş cümlə ilə yoxlayın
placement.pass: Bilmirəm
placement.result: "{{level}} səviyyəsindən başlamağı məsləhət görürük"
placement.score: "Düzgün cavablar: {{right}} / {{total}}"
placement.other: Başqa səviyyə seç

path.power: Cümlə qurma gücü
path.due: təkrar gözləyir
path.growing: "Öyrənilməkdə olan qəliblər: {{number}}"
path.level-share: "Mənimsənilən {{level}} qəlibləri: {{done}} / {{total}}"
path.resume: Davam et · addım {{step}} / {{total}}
path.free-units: A1 səviyyəsinin ilk üç bölməsi pulsuzdur.
path.show-free: Göstər
path.change-route: Dilləri dəyiş

status.locked: Bağlıdır
status.premium: Premium
status.available: Açıqdır
status.in-progress: Davam edir
status.completed: Tamamlanıb
status.skipped: Buraxılıb

unit.locked: Bu bölməni açmaq üçün əvvəlkini bitirin.
unit.leave: Saxla və çıx
unit.progress: İrəliləyiş
unit.review: Bölmənin təkrarı
unit.complete: Bölmə tamamlandı!
unit.level-complete: "{{level}} səviyyəsi tamamlandı!"
unit.accuracy: Dəqiqlik
unit.sentences: Cümlələr
unit.words: Sözlər
unit.learned: Keçdikləriniz
unit.almost: Az qalıb
unit.almost-why: Bölməni tamamlamaq üçün {{needed}} lazımdır. Bir də təkrar etsəniz, yadınızda qalar.
unit.review-again: Bir də təkrarla

match.title: Sözləri uyğunlaşdırın
match.right: Uyğun gəldi.
match.wrong: Bunlar uyğun gəlmir.

pattern.title: Yeni qəlib
pattern.shape: Necə qurulur
pattern.example: Nümunə

build.title: Cümləni qurun
build.answer: Cavabınız
build.bank: Kartlar
build.check: Yoxla
build.hint: İpucu
build.hint-step: İpucu {{step}} / 3
build.hint-role: "Növbəti hissə: {{role}}"
build.hint-placed: "Növbəti kart: {{word}}."
build.hint-done: Əskik heç nə yoxdur. Cavabınızı yoxlayın.
build.hint-extra: Cümlə {{word}} sözündən əvvəl bitir.
build.right: Düzdür!
build.wrong: Tam düz deyil
build.wrong-at: "{{position}} nömrəli yerə baxın."
build.missing: Hələ nəsə çatışmır.
build.tries: "Qalan cəhdlər: {{number}}"
build.solution: Düzgün cavab budur
build.placed: "{{word}} qoyuldu."
build.removed: "{{word}} çıxarıldı."
build.insert: "{{word}} sözündən əvvəl qoy"
build.tip: Mənasını görmək üçün kartı basıb saxlayın. Araya kart qoymaq üçün iki kartın arasına toxunun.
build.object: Cavabım düz idi
build.objected: Qeyd olundu. Bu cavab səhv sayılmayacaq, onu Ayarlarda görə bilərsiniz.

type.title: Cümləni yazın
type.by-reading: Latın hərfləri ilə də yaza bilərsiniz.
type.show-tiles: Kartları göstər
type.accents: "Yazılışa diqqət edin: {{word}}"
type.other-form: "{{typed}} başqa formadır. Hərflərdəki işarələrə baxın."
type.other-word: Bu cümlədə {{typed}} əvəzinə başqa söz işlənir, ona görə də cavabınız qiymətləndirilmədi. Yenidən cəhd edin və ya kartları açın.

listen.title: Eşitdiyiniz cümləni qurun
listen.cannot: İndi dinləyə bilmirəm

find.title: "Bu hissəyə toxunun: {{role}}"

xray.button: Təhlil
xray.title: Cümlənin təhlili
xray.meaning: Mənası
xray.why: Niyə buradadır
xray.unsaid: Bilmək faydalıdır
xray.also: Belə də düzdür
xray.more: Daha çox
xray.clause.main: Baş cümlə
xray.clause.adverbial: Budaq cümlə
xray.clause.relative: Təyin budaq cümləsi

word.form: Lüğət forması
word.sentences: Bu sözün işləndiyi cümlələr

correct.title: Səhvə toxunun
correct.choose: Düzgün variantı seçin
correct.not-here: Bu hissə düzdür. Bir də baxın.

story.title: Hekayə
story.tip: Tərcümə və təhlil üçün cümləyə toxunun.
story.question: Sual {{number}} / {{total}}
story.translate: Tərcüməni göstər
story.reread: Hekayəni yenidən oxu

speak.title: Ucadan deyin
speak.record: Səs yaz
speak.stop: Dayandır
speak.play: Dinlə
speak.recording: Yazılır… ən çoxu 15 saniyə
speak.private: Səs yazınız bu cihazda qalır və tətbiqdən çıxanda silinir.
speak.reason: Mikrofon səsinizi yazıb özünüzü dinləmək üçün lazımdır. Yazılar cihazınızdan kənara göndərilmir.
speak.denied: Mikrofon söndürülüb
speak.open-settings: Ayarları aç
speak.browser-steps: Brauzerin ayarlarında bu sayt üçün mikrofona icazə verin, sonra yenidən cəhd edin.
speak.failed: Səsi yazmaq alınmadı. Yenidən cəhd edin.
speak.no-voice: Cihazda bu dil üçün səs yoxdur. Onu mətnin səsləndirilməsi ayarlarından əlavə edə bilərsiniz.

review.title: Təkrar
review.empty: "Hələlik təkrar yoxdur. Növbəti təkrar: {{time}}"
review.none-yet: Hələ təkrarlanası heç nə yoxdur. Bölmələrdə öyrəndikləriniz burada görünəcək.
review.weakest: Ən zəif qəlibləri məşq et
review.done: Təkrar bitdi!
review.remaining: "Qalıb: {{number}}"
review.more: Davam et

words.title: Sözlər
words.search: Söz axtar
words.empty: Öyrəndiyiniz sözlər burada toplanacaq.
words.first-unit: İlk bölməyə başla
words.strength: Mənimsəmə {{box}} / 5
words.due-now: Təkrar vaxtıdır
words.due: "Növbəti təkrar: {{date}}"

patterns.title: Qəliblər
patterns.search: Qəlib axtar
patterns.practice: Məşq et
patterns.mastered: Mənimsənilib
patterns.growing: Öyrənilir
patterns.new: Başlanmayıb

progress.title: Nəticələr
progress.power-how: Qəlibin beş cümləsinin hamısını bir neçə gün ərzində xatırlasanız, o, mənimsənilmiş sayılır. Yuxarı səviyyələr daha çox güc qazandırır.
progress.mastered: Mənimsənilən qəliblər
progress.units: Tamamlanan bölmələr
progress.of: "{{done}} / {{total}}"
progress.days: Son 30 gün
progress.streak_one: Ardıcıl {{count}} gün
progress.streak_other: Ardıcıl {{count}} gün
progress.studied: "Məşq edilən günlər: {{number}}"

paywall.title: Bütün kursu açın
paywall.levels: A1-dən C2-yə qədər bütün bölmələr
paywall.routes: Bütün dillər, istənilən istiqamətdə
paywall.offline: İnternetsiz, reklamsız və qeydiyyatsız
paywall.plan: Premium, illik
paywall.price: İldə {{price}}
paywall.trial_one: "{{count}} gün pulsuz, sonra ildə {{price}}."
paywall.trial_other: "{{count}} gün pulsuz, sonra ildə {{price}}."
paywall.renewal: Abunəlik siz ləğv edənə qədər hər il yenilənir. Ödəniş tutulmaması üçün onu ilin və ya sınaq müddətinin bitməsinə ən azı 24 saat qalmış mağaza hesabınızda ləğv edin.
paywall.unavailable: Qiymət əlçatan deyil
paywall.buy: Al
paywall.restore: Alışı bərpa et
paywall.manage: Abunəliyi idarə et
paywall.nothing: Aktiv abunəlik tapılmadı
paywall.pending: Alışınız təsdiq gözləyir. Mağaza təsdiqləyən kimi Premium açılacaq.
paywall.failed: Mağaza əməliyyatı tamamlaya bilmədi.
paywall.active: Premium aktivdir
paywall.privacy: Məxfilik siyasəti
paywall.terms: İstifadə şərtləri

settings.title: Ayarlar
settings.routes: Dilləriniz
settings.routes-note: Hər dil cütü üzrə nəticələr ayrıca saxlanılır.
settings.add-route: Dil əlavə et
settings.level: Başlanğıc səviyyəsi
settings.theme: Görünüş
settings.theme.light: Açıq
settings.theme.dark: Tünd
settings.theme.colourful: Rəngli
settings.learning: Öyrənmə
settings.speaking: Danışıq tapşırıqları
settings.readings: Sözlərin üstündə tələffüz
settings.typing: Təkrarda yaxşı bildiyim cümlələri yazmaq
settings.listening: Təkrarda dinləmə tapşırıqları
settings.tile-speech: Toxunanda kartı səsləndir
settings.rate: Nitqin sürəti
settings.slower: Daha yavaş
settings.faster: Daha sürətli
settings.data: Məlumatlarınız
settings.reset: Nəticələri sıfırla
settings.reset-ask: Bu dillər üzrə nəticələr sıfırlansın?
settings.reset-note: Onlara aid bölmələr, təkrarlar və sözlər silinəcək. Bunu geri qaytarmaq mümkün deyil.

objections.title: Düz saydığınız cavablar
objections.note: İxrac etməsəniz, onlar yalnız bu cihazda qalır.
objections.export: Siyahını ixrac et
objections.clear: Siyahını təmizlə

backup.export: Ehtiyat nüsxəni ixrac et
backup.import: Ehtiyat nüsxəni idxal et
backup.anki: Cümlələri Anki üçün ixrac et
backup.ask: Nəticələriniz bu ehtiyat nüsxə ilə əvəz edilsin?
backup.made: "Saxlanma tarixi: {{date}}"
backup.summary: "Tamamlanan bölmələr: {{units}} · Təkrar tapşırıqları: {{items}}"
backup.warning: Bu cihazdakı bütün nəticələr əvəz olunacaq. Premium ehtiyat nüsxəyə daxil deyil.
backup.confirm: Əvəz et
backup.done: Ehtiyat nüsxə idxal edildi.
backup.cut-off: Bu ehtiyat nüsxə natamamdır və ya zədələnib. Heç nə dəyişdirilmədi.
backup.foreign: Bu fayl tətbiqin ehtiyat nüsxəsi deyil. Heç nə dəyişdirilmədi.
backup.newer: Bu ehtiyat nüsxə daha yeni versiyada yaradılıb. Əvvəlcə tətbiqi yeniləyin. Heç nə dəyişdirilmədi.
backup.too-large: Bu fayl 20 MB-dan böyükdür, deməli, ehtiyat nüsxə ola bilməz. Heç nə dəyişdirilmədi.
backup.failed: Faylı açmaq və ya saxlamaq mümkün olmadı.

about.title: Tətbiq haqqında
about.version: Versiya {{version}}
about.privacy: Məxfilik
about.privacy-text: Hesab, reklam və analitika yoxdur. Nəticələriniz və səs yazılarınız bu cihazda qalır, buluda köçürülmür. Nəticələri başqa cihaza keçirmək üçün Ayarlarda ehtiyat nüsxəni ixrac edin.
about.course: Kurs necə hazırlanıb
about.course-text: Kursu süni intellekt dil modelləri yazıb və yoxlayıb. Dil daşıyıcıları onu yoxlamayıb, ona görə də səhvlər ola bilər.
about.checked: Hər dil nə dərəcədə yoxlanıb
about.reviews: "Müstəqil model yoxlamaları: {{number}}"
about.blind-solve: Başqa bir model tapşırıqların bir hissəsini cavabları görmədən həll edib.
about.spelled: Sözlərin yazılışı lüğətlə yoxlanıb.
about.not-spelled: Sözlərin yazılışını yoxlamaq üçün etibarlı lüğət tapılmayıb.
about.least-checked: "Ən az yoxlanan dillər: {{languages}}"
about.licences: Lisenziyalar
about.licences-text: Kursun mətni tətbiqə məxsusdur. Tətbiq bu açıq mənbəli işlərin köməyi ilə hazırlanıb.

storage.save-failed: Nəticələrinizi saxlamaq mümkün olmadı. Yaddaşda yer boşaldıb yenidən cəhd edin.
storage.blocked: Bu brauzer məlumat saxlamağa icazə vermir, ona görə də onu bağlayanda nəticələriniz itəcək.
storage.damaged: Saxlanmış nəticələrin bir hissəsi zədələnib
storage.damaged-text: Salamat qalan məlumatlarla davam edə və ya yenidən başlaya bilərsiniz. Heç nə silinməyib.
storage.keep: Salamat qalanı saxla
storage.reset-keep-route: Sıfırla, dillərim qalsın
storage.reset-all: Hər şeyi sıfırla
storage.newer: Nəticələriniz tətbiqin daha yeni versiyasında saxlanıb. Davam etmək üçün tətbiqi yeniləyin. Heç nə dəyişdirilmədi.

error.title: Xəta baş verdi
error.text: Saxlanmış nəticələriniz yerindədir.
error.not-found: Belə səhifə yoxdur.
error.pack: Bu dili yükləmək mümkün olmadı.
