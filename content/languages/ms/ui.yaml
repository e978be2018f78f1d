action.continue: Teruskan
action.back: Kembali
action.close: Tutup
action.cancel: Batal
action.retry: Cuba lagi
action.skip: Langkau
action.start: Mula
action.listen: Dengar
action.listen-slowly: Dengar perlahan
action.clear-search: Kosongkan carian
action.home: Kembali ke laluan
state.loading: Memuatkan…
state.no-results: Tiada hasil. Cuba ejaan lain.
role.subject: Subjek
role.verb: Kata kerja
role.object: Objek
role.complement: Pelengkap
role.time: Masa
role.place: Tempat
role.receiver: Penerima
role.topic: Topik
role.experiencer: Orang terlibat
role.manner: Cara atau sebab
role.link: Kata hubung
role.other: Lain-lain
context.by: "{{who}} bercakap"
context.to: kepada {{who}}
context.about: tentang {{who}}
context.female: "{{name}} (P)"
context.male: "{{name}} (L)"
context.a-man: seorang lelaki
context.a-woman: seorang wanita
context.men: beberapa lelaki
context.women: beberapa wanita
context.a-group: sekumpulan orang
context.familiar: akrab
context.polite: sopan
context.inclusive: “kita”, termasuk pendengar
context.exclusive: “kami”, tanpa pendengar
gloss.here: "{{literal}}, di sini: {{sense}}"
why.now.first: Di sini bahagian ini terletak di awal.
why.now.last: Di sini bahagian ini terletak di akhir.
why.now.after: Di sini bahagian ini terletak selepas {{phrase}}.
why.usual.first: Biasanya terletak di awal.
why.usual.last: Biasanya terletak di akhir.
why.usual.after: Biasanya terletak selepas {{phrase}}.
route.title: Susun kata menjadi ayat
route.source: Bahasa saya
route.target: Saya belajar
route.search: Cari bahasa
route.same: Pilih dua bahasa yang berbeza untuk meneruskan.
level.title: Di mana anda mahu bermula?
level.skipping: Tahap sebelumnya ditandakan sebagai dilangkau. Anda masih boleh mencubanya.
level.start: Mula di {{level}}
level.A1.name: Permulaan
level.A1.can: Saya boleh bercakap secara ringkas tentang diri dan kehidupan harian.
level.A2.name: Asas
level.A2.can: Saya boleh bercerita tentang masa lalu, merancang dan memberikan sebab.
level.B1.name: Pertengahan
level.B1.can: Saya boleh mengaitkan idea, menetapkan syarat dan melaporkan kata-kata orang.
level.B2.name: Pertengahan atas
level.B2.can: Saya boleh membuat andaian, menyatakan kekesalan dan berhujah.
level.C1.name: Lanjutan
level.C1.can: Saya boleh menegaskan hujah, mengehadkan dakwaan dan berunding.
level.C2.name: Mahir
level.C2.can: Saya boleh menyindir, berdiplomasi dan menggunakan gaya formal atau sastera.
placement.offer: Tidak pasti? Cuba lima ayat
placement.pass: Saya tidak tahu
placement.result: Kami cadangkan anda bermula di {{level}}
placement.score: "Jawapan betul: {{right}} daripada {{total}}"
placement.other: Pilih tahap lain
path.power: Kuasa Bina Ayat
path.due: perlu diulang kaji
path.growing: "Pola sedang dipelajari: {{number}}"
path.level-share: "Pola {{level}} dikuasai: {{done}} daripada {{total}}"
path.resume: Teruskan · langkah {{step}}/{{total}}
path.free-units: Tiga unit pertama A1 percuma.
path.show-free: Tunjukkan
path.change-route: Tukar bahasa
status.locked: Dikunci
status.premium: Premium
status.available: Tersedia
status.in-progress: Belum selesai
status.completed: Selesai
status.skipped: Dilangkau
unit.locked: Selesaikan unit sebelumnya untuk membuka unit ini.
unit.leave: Simpan dan keluar
unit.progress: Kemajuan
unit.review: Ulang kaji unit
unit.complete: Unit selesai!
unit.level-complete: Tahap {{level}} selesai!
unit.accuracy: Ketepatan
unit.sentences: Ayat
unit.words: Perkataan
unit.learned: Apa yang anda pelajari
unit.almost: Sedikit lagi
unit.almost-why: Anda perlukan {{needed}} untuk menyelesaikan unit ini. Ulang kaji sekali lagi supaya lebih ingat.
unit.review-again: Ulang kaji lagi
match.title: Padankan perkataan
match.right: Sepadan.
match.wrong: Kedua-duanya tidak sepadan.
pattern.title: Pola baharu
pattern.shape: Cara membinanya
pattern.example: Contoh
build.title: Bina ayat
build.answer: Jawapan anda
build.bank: Kad kata
build.check: Semak
build.hint: Petunjuk
build.hint-step: Petunjuk {{step}}/3
build.hint-role: "Seterusnya: {{role}}"
build.hint-placed: Kad seterusnya ialah {{word}}.
build.hint-done: Sudah lengkap. Semak jawapan anda.
build.hint-extra: Ayat berakhir sebelum {{word}}.
build.right: Betul!
build.wrong: Kurang tepat
build.wrong-at: Lihat kedudukan {{position}}.
build.missing: Masih ada yang tertinggal.
build.tries: "Baki cubaan: {{number}}"
build.solution: Ini jawapannya
build.placed: "{{word}} diletakkan."
build.removed: "{{word}} dikeluarkan."
build.insert: Sisipkan sebelum {{word}}
build.tip: Tekan lama pada kad untuk melihat maknanya. Ketik di antara dua kad untuk menyisipkan kad di situ.
build.object: Jawapan saya betul
build.objected: Sudah dicatat. Jawapan ini tidak dikira salah dan disenaraikan dalam Tetapan.
type.title: Taip ayat
type.by-reading: Anda juga boleh menaipnya dalam huruf Rumi.
type.show-tiles: Tunjukkan kad
type.accents: "Perhatikan ejaannya: {{word}}"
type.other-form: "{{typed}} ialah bentuk yang lain. Perhatikan tanda pada hurufnya."
type.other-word: Ayat ini menggunakan perkataan selain {{typed}}, jadi jawapan anda tidak dinilai. Cuba lagi atau tunjukkan kad.
listen.title: Bina ayat yang didengar
listen.cannot: Tidak dapat mendengar sekarang
find.title: "Ketik bahagian ini: {{role}}"
xray.button: Sinar-X
xray.title: Sinar-X ayat
xray.meaning: Makna
xray.why: Mengapa di sini
xray.unsaid: Tahukah anda
xray.also: Betul juga
xray.more: Lihat lagi
xray.clause.main: Klausa utama
xray.clause.adverbial: Klausa tak bebas
xray.clause.relative: Klausa penerang
word.form: Bentuk kamus
word.sentences: Ayat dengan perkataan ini
correct.title: Ketik kesalahannya
correct.choose: Pilih yang sesuai di situ
correct.not-here: Bahagian itu betul. Lihat lagi.
story.title: Cerita
story.tip: Ketik ayat untuk melihat terjemahan dan Sinar-X.
story.question: Soalan {{number}} daripada {{total}}
story.translate: Lihat terjemahan
story.reread: Baca cerita semula
speak.title: Sebut dengan kuat
speak.record: Rakam
speak.stop: Berhenti
speak.play: Main semula
speak.recording: Merakam… sehingga 15 saat
speak.private: Rakaman anda kekal pada peranti ini dan dipadamkan apabila anda keluar dari aplikasi.
speak.reason: Mikrofon membolehkan anda merakam ayat dan mendengar suara sendiri. Rakaman tidak dihantar keluar dari peranti anda.
speak.denied: Mikrofon dimatikan
speak.open-settings: Buka tetapan
speak.browser-steps: Benarkan mikrofon untuk laman ini dalam tetapan pelayar, kemudian cuba lagi.
speak.failed: Rakaman gagal. Cuba lagi.
speak.no-voice: Peranti ini tiada suara untuk bahasa ini. Anda boleh menambahnya dalam tetapan teks ke pertuturan.
review.title: Ulang kaji
review.empty: Tiada buat masa ini — ulang kaji seterusnya pada {{time}}
review.none-yet: Belum ada bahan ulang kaji. Apa yang anda pelajari dalam unit akan muncul di sini.
review.weakest: Latih pola paling lemah
review.done: Ulang kaji selesai!
review.remaining: "Baki: {{number}}"
review.more: Teruskan
words.title: Perkataan
words.search: Cari perkataan
words.empty: Perkataan yang anda pelajari akan dikumpulkan di sini.
words.first-unit: Mulakan unit pertama
words.strength: Kekuatan {{box}} daripada 5
words.due-now: Ulang kaji sekarang
words.due: "Ulang kaji seterusnya: {{date}}"
patterns.title: Pola
patterns.search: Cari pola
patterns.practice: Buat latihan
patterns.mastered: Dikuasai
patterns.growing: Sedang dipelajari
patterns.new: Belum bermula
progress.title: Kemajuan
progress.power-how: Sesuatu pola dikuasai apabila anda dapat mengingati kelima-lima ayatnya selama beberapa hari. Tahap yang lebih tinggi memberikan lebih banyak kuasa.
progress.mastered: Pola dikuasai
progress.units: Unit selesai
progress.of: "{{done}} daripada {{total}}"
progress.days: 30 hari terakhir
progress.streak_other: "{{count}} hari berturut-turut"
progress.studied: "Hari berlatih: {{number}}"
paywall.title: Buka seluruh kursus
paywall.levels: Semua unit, dari A1 hingga C2
paywall.routes: Semua bahasa, dalam sebarang arah
paywall.offline: Luar talian, tanpa iklan dan tanpa akaun
paywall.plan: Premium, tahunan
paywall.price: "{{price}} setahun"
paywall.trial_other: Percuma selama {{count}} hari, kemudian {{price}} setahun.
paywall.renewal: Langganan diperbaharui setiap tahun sehingga anda membatalkannya. Untuk mengelakkan caj, batalkan dalam akaun gedung anda sekurang-kurangnya 24 jam sebelum tempoh tahunan atau percubaan tamat.
paywall.unavailable: Harga tidak tersedia
paywall.buy: Beli
paywall.restore: Pulihkan pembelian
paywall.manage: Urus langganan
paywall.nothing: Tiada langganan aktif ditemui
paywall.pending: Pembelian anda sedang menunggu kelulusan. Premium dibuka sebaik sahaja gedung mengesahkannya.
paywall.failed: Gedung tidak dapat menyelesaikan urusan itu.
paywall.active: Premium aktif
paywall.privacy: Dasar privasi
paywall.terms: Syarat penggunaan
settings.title: Tetapan
settings.routes: Bahasa anda
settings.routes-note: Setiap pasangan bahasa mempunyai kemajuannya sendiri.
settings.add-route: Tambah bahasa
settings.level: Tahap permulaan
settings.theme: Tema
settings.theme.light: Cerah
settings.theme.dark: Gelap
settings.theme.colourful: Berwarna
settings.learning: Pembelajaran
settings.speaking: Aktiviti bertutur
settings.readings: Sebutan di atas perkataan
settings.typing: Taip ayat yang sudah dikuasai dalam Ulang kaji
settings.listening: Latihan mendengar dalam Ulang kaji
settings.tile-speech: Sebut kad apabila diketik
settings.rate: Kelajuan pertuturan
settings.slower: Lebih perlahan
settings.faster: Lebih laju
settings.data: Data anda
settings.reset: Set semula kemajuan
settings.reset-ask: Set semula kemajuan untuk pasangan bahasa ini?
settings.reset-note: Unit, ulang kaji dan perkataannya akan dipadamkan. Tindakan ini tidak boleh dibuat asal.
objections.title: Jawapan yang anda anggap betul
objections.note: Jawapan ini kekal pada peranti ini kecuali anda mengeksportnya.
objections.export: Eksport senarai ini
objections.clear: Kosongkan senarai ini
backup.export: Eksport sandaran
backup.import: Import sandaran
backup.anki: Eksport ayat untuk Anki
backup.ask: Gantikan kemajuan anda dengan sandaran ini?
backup.made: Disimpan pada {{date}}
backup.summary: "Unit selesai: {{units}} · Item ulang kaji: {{items}}"
backup.warning: Semua kemajuan pada peranti ini akan digantikan. Sandaran tidak termasuk Premium.
backup.confirm: Gantikan
backup.done: Sandaran telah diimport.
backup.cut-off: Sandaran ini tidak lengkap atau rosak. Tiada perubahan dibuat.
backup.foreign: Fail ini bukan sandaran daripada aplikasi ini. Tiada perubahan dibuat.
backup.newer: Sandaran ini daripada versi yang lebih baharu. Kemas kini aplikasi dahulu. Tiada perubahan dibuat.
backup.too-large: Fail ini melebihi 20 MB, jadi bukan fail sandaran. Tiada perubahan dibuat.
backup.failed: Fail tidak dapat dibuka atau disimpan.
about.title: Perihal
about.version: Versi {{version}}
about.privacy: Privasi
about.privacy-text: Tiada akaun, iklan atau analitik. Kemajuan dan rakaman anda kekal pada peranti ini dan tidak disandarkan ke awan. Untuk memindahkan kemajuan, eksport sandaran dalam Tetapan.
about.course: Cara kursus ini dihasilkan
about.course-text: Kursus ini ditulis dan disemak oleh model bahasa AI. Tiada penutur asli yang menyemaknya, jadi mungkin terdapat kesilapan.
about.checked: Sejauh mana setiap bahasa disemak
about.reviews: "Semakan model bebas: {{number}}"
about.blind-solve: Model lain menyelesaikan sampel latihannya tanpa melihat jawapan.
about.spelled: Ejaannya disemak dengan kamus.
about.not-spelled: Tiada kamus yang boleh diharap untuk menyemak ejaannya.
about.least-checked: "Bahasa yang paling kurang disemak: {{languages}}"
about.licences: Lesen
about.licences-text: Teks kursus ialah milik aplikasi ini. Aplikasi ini dibina dengan karya sumber terbuka berikut.
storage.save-failed: Kemajuan anda tidak dapat disimpan. Kosongkan sedikit ruang, kemudian cuba lagi.
storage.blocked: Pelayar ini menyekat storan, jadi kemajuan anda akan hilang apabila pelayar ditutup.
storage.damaged: Sebahagian kemajuan yang disimpan telah rosak
storage.damaged-text: Anda boleh meneruskan dengan data yang masih boleh dibaca, atau bermula semula. Tiada apa-apa yang dipadamkan.
storage.keep: Simpan yang boleh dibaca
storage.reset-keep-route: Set semula, kekalkan bahasa saya
storage.reset-all: Set semula semuanya
storage.newer: Kemajuan anda disimpan oleh versi aplikasi yang lebih baharu. Kemas kini aplikasi untuk meneruskan. Tiada perubahan dibuat.
error.title: Ralat telah berlaku
error.text: Kemajuan yang anda simpan selamat.
error.not-found: Halaman ini tidak wujud.
error.pack: Bahasa ini tidak dapat dimuatkan.
