action.continue: Devam
action.back: Geri
action.close: Kapat
action.cancel: Vazgeç
action.retry: Tekrar dene
action.skip: Atla
action.start: Başla
action.listen: Dinle
action.listen-slowly: Yavaş dinle
action.clear-search: Aramayı temizle
action.home: Ünitelere dön
state.loading: Yükleniyor…
state.no-results: Sonuç bulunamadı. Farklı yazmayı deneyin.

role.subject: Özne
role.verb: Fiil
role.object: Nesne
role.complement: Tamamlayıcı
role.time: Zaman
role.place: Yer
role.receiver: Alıcı
role.topic: Konu
role.experiencer: İlgili kişi
role.manner: Nasıl, neden
role.link: Bağlayıcı
role.other: Diğer

context.by: "konuşan: {{who}}"
context.to: "dinleyen: {{who}}"
context.about: "{{who}} hakkında"
context.female: "{{name}} (kadın)"
context.male: "{{name}} (erkek)"
context.a-man: bir erkek
context.a-woman: bir kadın
context.men: birkaç erkek
context.women: birkaç kadın
context.a-group: bir grup
context.familiar: samimi
context.polite: kibar
context.inclusive: “biz” dinleyeni kapsıyor
context.exclusive: “biz” dinleyeni kapsamıyor

gloss.here: "{{literal}}, burada: {{sense}}"
why.now.first: Burada bu öge başta yer alıyor.
why.now.last: Burada bu öge sonda yer alıyor.
why.now.after: Burada bu öge {{phrase}} ifadesinden sonra geliyor.
why.usual.first: Genellikle başta yer alır.
why.usual.last: Genellikle sonda yer alır.
why.usual.after: Genellikle {{phrase}} ifadesinden sonra gelir.

route.title: Kelimelerden cümleler kurun
route.source: Konuştuğum dil
route.target: Öğrendiğim dil
route.search: Dil ara
route.same: Devam etmek için iki farklı dil seçin.

level.title: Nereden başlamak istersiniz?
level.skipping: Önceki seviyeler atlandı olarak işaretlenir. İsterseniz onları da çalışabilirsiniz.
level.start: "{{level}} ile başla"
level.A1.name: Başlangıç
level.A1.can: Kendim ve günlük hayat hakkında basit şeyler söyleyebilirim.
level.A2.name: Temel
level.A2.can: Geçmişten söz edebilir, plan yapabilir ve neden belirtebilirim.
level.B1.name: Orta
level.B1.can: Fikirleri bağlayabilir, koşul belirtebilir ve başkalarının sözlerini aktarabilirim.
level.B2.name: Orta üstü
level.B2.can: Varsayımda bulunabilir, pişmanlığımı anlatabilir ve bir görüşü savunabilirim.
level.C1.name: İleri
level.C1.can: Bir noktayı vurgulayabilir, çekincelerimi belirtebilir ve müzakere edebilirim.
level.C2.name: Ustalık
level.C2.can: İroni yapabilir, incelikli konuşabilir, resmî ya da edebî bir üslup kullanabilirim.

placement.offer: Emin değil misiniz? Beş cümle deneyin
placement.pass: Bilmiyorum
placement.result: "{{level}} seviyesinden başlamanızı öneririz"
placement.score: "Doğru cevap: {{right}}/{{total}}"
placement.other: Başka seviye seç

path.power: Cümle Kurma Gücü
path.due: tekrar bekliyor
path.growing: "Pekişmekte olan kalıplar: {{number}}"
path.level-share: "Öğrenilen {{level}} kalıpları: {{done}}/{{total}}"
path.resume: Devam · adım {{step}}/{{total}}
path.free-units: İlk üç A1 ünitesi ücretsiz.
path.show-free: Göster
path.change-route: Dilleri değiştir

status.locked: Kilitli
status.premium: Premium
status.available: Açık
status.in-progress: Devam ediyor
status.completed: Tamamlandı
status.skipped: Atlandı

unit.locked: Bu üniteyi açmak için öncekini bitirin.
unit.leave: Kaydet ve çık
unit.progress: İlerleme
unit.review: Ünite tekrarı
unit.complete: Ünite tamamlandı!
unit.level-complete: "{{level}} seviyesi tamamlandı!"
unit.accuracy: Doğruluk
unit.sentences: Cümleler
unit.words: Kelimeler
unit.learned: Çalıştıklarınız
unit.almost: Az kaldı
unit.almost-why: Bu üniteyi tamamlamak için {{needed}} gerekiyor. Bir tekrar daha öğrendiklerinizi pekiştirir.
unit.review-again: Bir tekrar daha

match.title: Kelimeleri eşleştirin
match.right: Eşleşti.
match.wrong: Bu ikisi eşleşmiyor.

pattern.title: Yeni kalıp
pattern.shape: Nasıl kurulur?
pattern.example: Örnek

build.title: Cümleyi kurun
build.answer: Cevabınız
build.bank: Kartlar
build.check: Kontrol et
build.hint: İpucu
build.hint-step: İpucu {{step}}/3
build.hint-role: "Sıradaki: {{role}}"
build.hint-placed: "Sıradaki kart: {{word}}."
build.hint-done: Eksik bir şey yok. Cevabınızı kontrol edin.
build.hint-extra: Cümle {{word}} kartından önce bitiyor.
build.right: Doğru!
build.wrong: Tam olmadı
build.wrong-at: "{{position}}. sıraya bakın."
build.missing: Hâlâ eksik bir şey var.
build.tries: "Kalan deneme: {{number}}"
build.solution: İşte çözüm
build.placed: "{{word}} yerleştirildi."
build.removed: "{{word}} çıkarıldı."
build.insert: "{{word}} kartından önce ekle"
build.tip: Anlamını görmek için karta basılı tutun. Araya kart eklemek için iki kartın arasına dokunun.
build.object: Cevabım doğruydu
build.objected: Not edildi. Bu cevap yanlış sayılmayacak; Ayarlar’daki listede görebilirsiniz.

type.title: Cümleyi yazın
type.by-reading: Latin harfleriyle de yazabilirsiniz.
type.show-tiles: Kartları göster
type.accents: "Yazımına dikkat edin: {{word}}"
type.other-form: "{{typed}} farklı bir biçim. Harflerdeki işaretlere dikkat edin."
type.other-word: Bu cümlede {{typed}} yerine başka bir kelime kullanıldığı için cevabınız değerlendirilmedi. Tekrar deneyin ya da kartları açın.

listen.title: Duyduğunuz cümleyi kurun
listen.cannot: Şu an dinleyemem

find.title: "Şu ögeye dokunun: {{role}}"

xray.button: Röntgen
xray.title: Cümlenin röntgeni
xray.meaning: Anlam
xray.why: Neden burada?
xray.unsaid: Aklınızda olsun
xray.also: Bunlar da doğru
xray.more: Daha fazla
xray.clause.main: Ana cümle
xray.clause.adverbial: Yan cümle
xray.clause.relative: Niteleyen cümle

word.form: Sözlük biçimi
word.sentences: Bu kelimenin geçtiği cümleler

correct.title: Hataya dokunun
correct.choose: Doğrusunu seçin
correct.not-here: Orası doğru. Bir daha bakın.

story.title: Hikâye
story.tip: Çevirisini ve röntgenini görmek için bir cümleye dokunun.
story.question: Soru {{number}}/{{total}}
story.translate: Çeviriyi göster
story.reread: Hikâyeyi yeniden oku

speak.title: Yüksek sesle söyleyin
speak.record: Kaydet
speak.stop: Durdur
speak.play: Kaydı dinle
speak.recording: Kaydediliyor… en fazla 15 saniye
speak.private: Kaydınız bu cihazda kalır ve uygulamadan çıktığınızda silinir.
speak.reason: Mikrofonla bir cümle kaydedip kendinizi dinleyebilirsiniz. Kayıtlar asla cihazınızdan çıkmaz.
speak.denied: Mikrofon kapalı
speak.open-settings: Ayarları aç
speak.browser-steps: Tarayıcı ayarlarından bu siteye mikrofon izni verip tekrar deneyin.
speak.failed: Kayıt yapılamadı. Tekrar deneyin.
speak.no-voice: Bu cihazda bu dil için ses yok. Metin okuma ayarlarından ekleyebilirsiniz.

review.title: Tekrar
review.empty: "Bekleyen tekrar yok. Sıradaki tekrar: {{time}}"
review.none-yet: Henüz tekrar edilecek bir şey yok. Ünitelerde öğrendikleriniz burada yeniden karşınıza çıkar.
review.weakest: En zayıf kalıpları çalış
review.done: Tekrar bitti!
review.remaining: "Kalan: {{number}}"
review.more: Devam et

words.title: Kelimeler
words.search: Kelime ara
words.empty: Öğrendiğiniz kelimeler burada birikecek.
words.first-unit: İlk üniteye başla
words.strength: Güç {{box}}/5
words.due-now: Tekrar zamanı
words.due: "Sıradaki tekrar: {{date}}"

patterns.title: Kalıplar
patterns.search: Kalıp ara
patterns.practice: Bunu çalış
patterns.mastered: Öğrenildi
patterns.growing: Pekişiyor
patterns.new: Başlanmadı

progress.title: İlerleme
progress.power-how: Bir kalıbın beş cümlesini de birkaç gün boyunca hatırladığınızda o kalıp öğrenilmiş sayılır. Üst seviyeler daha çok güç kazandırır.
progress.mastered: Öğrenilen kalıplar
progress.units: Tamamlanan üniteler
progress.of: "{{done}}/{{total}}"
progress.days: Son 30 gün
progress.streak_one: "{{count}} günlük seri"
progress.streak_other: "{{count}} günlük seri"
progress.studied: "Çalışılan gün sayısı: {{number}}"

paywall.title: Kursun tamamını açın
paywall.levels: A1’den C2’ye bütün üniteler
paywall.routes: Her dilden her dile
paywall.offline: Çevrim dışı, reklamsız, hesap gerektirmez
paywall.plan: Premium, yıllık
paywall.price: Yıllık {{price}}
paywall.trial_one: "{{count}} gün ücretsiz, sonra yıllık {{price}}."
paywall.trial_other: "{{count}} gün ücretsiz, sonra yıllık {{price}}."
paywall.renewal: Abonelik, siz iptal edene kadar her yıl yenilenir. Ücret alınmaması için yılın ya da deneme süresinin bitiminden en az 24 saat önce mağaza hesabınızdan iptal edin.
paywall.unavailable: Fiyat alınamadı
paywall.buy: Satın al
paywall.restore: Satın alımı geri yükle
paywall.manage: Aboneliği yönet
paywall.nothing: Etkin abonelik bulunamadı
paywall.pending: Satın alma işleminiz onay bekliyor. Mağaza onaylar onaylamaz Premium açılır.
paywall.failed: Mağaza işlemi tamamlayamadı.
paywall.active: Premium etkin
paywall.privacy: Gizlilik politikası
paywall.terms: Kullanım koşulları

settings.title: Ayarlar
settings.routes: Dilleriniz
settings.routes-note: Her dil çiftinin ilerlemesi ayrı tutulur.
settings.add-route: Dil ekle
settings.level: Başlangıç seviyesi
settings.theme: Tema
settings.theme.light: Açık
settings.theme.dark: Koyu
settings.theme.colourful: Renkli
settings.learning: Öğrenme
settings.speaking: Konuşma alıştırmaları
settings.readings: Kelimelerin üstünde okunuş
settings.typing: Tekrarda iyi bilinen cümleleri yazma
settings.listening: Tekrarda dinleme alıştırmaları
settings.tile-speech: Dokunulan kartı seslendir
settings.rate: Konuşma hızı
settings.slower: Daha yavaş
settings.faster: Daha hızlı
settings.data: Verileriniz
settings.reset: İlerlemeyi sıfırla
settings.reset-ask: Bu dillerdeki ilerleme sıfırlansın mı?
settings.reset-note: Bu dillere ait üniteler, tekrarlar ve kelimeler silinecek. Bu işlem geri alınamaz.

objections.title: Doğru olduğunu düşündüğünüz cevaplar
objections.note: Siz dışa aktarmadıkça bu cihazda kalırlar.
objections.export: Listeyi dışa aktar
objections.clear: Listeyi temizle

backup.export: Yedeği dışa aktar
backup.import: Yedeği içe aktar
backup.anki: Cümleleri Anki için dışa aktar
backup.ask: İlerlemeniz bu yedekle değiştirilsin mi?
backup.made: "Kayıt tarihi: {{date}}"
backup.summary: "Tamamlanan ünite: {{units}} · Tekrar ögesi: {{items}}"
backup.warning: Bu cihazdaki tüm ilerleme değiştirilecek. Yedek, Premium’u içermez.
backup.confirm: Değiştir
backup.done: Yedek içe aktarıldı.
backup.cut-off: Bu yedek eksik ya da bozuk. Hiçbir şey değiştirilmedi.
backup.foreign: Bu dosya bu uygulamaya ait bir yedek değil. Hiçbir şey değiştirilmedi.
backup.newer: Bu yedek daha yeni bir sürüme ait. Önce uygulamayı güncelleyin. Hiçbir şey değiştirilmedi.
backup.too-large: Bu dosya 20 MB’tan büyük olduğu için yedek olamaz. Hiçbir şey değiştirilmedi.
backup.failed: Dosya açılamadı ya da kaydedilemedi.

about.title: Hakkında
about.version: Sürüm {{version}}
about.privacy: Gizlilik
about.privacy-text: Hesap, reklam ya da kullanım takibi yoktur. İlerlemeniz ve kayıtlarınız bu cihazda kalır, bulut yedeklerine girmez. İlerlemenizi taşımak için Ayarlar’dan bir yedeği dışa aktarın.
about.course: Kurs nasıl hazırlandı?
about.course-text: Kursu yapay zekâ dil modelleri yazdı ve gözden geçirdi. Bu dilleri ana dili olarak konuşanlar incelemediği için hatalar içerebilir.
about.checked: Hangi dil ne kadar denetlendi?
about.reviews: "Bağımsız model incelemesi: {{number}}"
about.blind-solve: Alıştırmaların bir bölümünü başka bir model, cevapları görmeden çözdü.
about.spelled: Yazımı bir sözlükle denetlendi.
about.not-spelled: Yazımını denetleyecek güvenilir bir sözlük bulunamadı.
about.least-checked: "En az denetlenen diller: {{languages}}"
about.licences: Lisanslar
about.licences-text: Kurs metni uygulamaya aittir. Uygulama şu açık kaynaklı çalışmalarla geliştirildi.

storage.save-failed: İlerlemeniz kaydedilemedi. Biraz yer açıp tekrar deneyin.
storage.blocked: Bu tarayıcı depolamayı engelliyor; kapattığınızda ilerlemeniz kaybolacak.
storage.damaged: Kayıtlı ilerlemenin bir bölümü bozulmuş
storage.damaged-text: Hâlâ okunabilen verilerle devam edebilir ya da baştan başlayabilirsiniz. Hiçbir şey silinmedi.
storage.keep: Okunabilenleri koru
storage.reset-keep-route: Sıfırla ama dillerimi koru
storage.reset-all: Her şeyi sıfırla
storage.newer: İlerlemeniz uygulamanın daha yeni bir sürümüyle kaydedilmiş. Devam etmek için uygulamayı güncelleyin. Hiçbir şey değiştirilmedi.

error.title: Bir sorun oluştu
error.text: Kayıtlı ilerlemeniz güvende.
error.not-found: Böyle bir sayfa yok.
error.pack: Bu dil yüklenemedi.
