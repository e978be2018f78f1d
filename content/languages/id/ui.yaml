action.continue: Lanjut
action.back: Kembali
action.close: Tutup
action.cancel: Batal
action.retry: Coba lagi
action.skip: Lewati
action.start: Mulai
action.listen: Dengarkan
action.listen-slowly: Putar lambat
action.clear-search: Hapus pencarian
action.home: Kembali ke jalur belajar
state.loading: Memuat…
state.no-results: Tidak ada hasil. Coba ejaan lain.

role.subject: Subjek
role.verb: Kata kerja
role.object: Objek
role.complement: Pelengkap
role.time: Waktu
role.place: Tempat
role.receiver: Penerima
role.topic: Topik
role.experiencer: Pihak terkait
role.manner: Cara atau sebab
role.link: Penghubung
role.other: Lainnya

context.by: "{{who}} berbicara"
context.to: kepada {{who}}
context.about: tentang {{who}}
context.female: "{{name}} (wanita)"
context.male: "{{name}} (pria)"
context.a-man: seorang pria
context.a-woman: seorang wanita
context.men: beberapa pria
context.women: beberapa wanita
context.a-group: sekelompok orang
context.familiar: akrab
context.polite: sopan
context.inclusive: “kita”, termasuk pendengar
context.exclusive: “kami”, tanpa pendengar

gloss.here: "{{literal}}, di sini: {{sense}}"
why.now.first: Di sini bagian ini berada di awal.
why.now.last: Di sini bagian ini berada di akhir.
why.now.after: Di sini bagian ini berada setelah {{phrase}}.
why.usual.first: Biasanya letaknya di awal.
why.usual.last: Biasanya letaknya di akhir.
why.usual.after: Biasanya letaknya setelah {{phrase}}.

route.title: Rangkai kata menjadi kalimat
route.source: Bahasa saya
route.target: Saya belajar
route.search: Cari bahasa
route.same: Pilih dua bahasa yang berbeda untuk melanjutkan.

level.title: Mau mulai dari mana?
level.skipping: Tingkat sebelumnya ditandai sebagai dilewati. Anda tetap bisa mengerjakannya.
level.start: Mulai dari {{level}}
level.A1.name: Pemula
level.A1.can: Saya bisa mengatakan hal-hal sederhana tentang diri saya dan kehidupan sehari-hari.
level.A2.name: Dasar
level.A2.can: Saya bisa bercerita tentang masa lalu, membuat rencana, dan memberi alasan.
level.B1.name: Menengah
level.B1.can: Saya bisa merangkai gagasan, menyatakan syarat, dan menyampaikan ucapan orang lain.
level.B2.name: Menengah atas
level.B2.can: Saya bisa berandai-andai, mengungkapkan penyesalan, dan berargumen.
level.C1.name: Lanjutan
level.C1.can: Saya bisa menegaskan maksud, membatasi pernyataan, dan bernegosiasi.
level.C2.name: Mahir
level.C2.can: Saya bisa memakai ironi, bahasa diplomatis, serta gaya resmi atau sastra.

placement.offer: Belum yakin? Coba lima kalimat
placement.pass: Tidak tahu
placement.result: Kami sarankan mulai dari {{level}}
placement.score: "Jawaban benar: {{right}} dari {{total}}"
placement.other: Pilih tingkat lain

path.power: Daya Rangkai Kalimat
path.due: perlu diulang
path.growing: "Pola yang sedang dipelajari: {{number}}"
path.level-share: "Pola {{level}} yang dikuasai: {{done}} dari {{total}}"
path.resume: Lanjut · langkah {{step}} dari {{total}}
path.free-units: Tiga unit pertama A1 gratis.
path.show-free: Tampilkan
path.change-route: Ganti bahasa

status.locked: Terkunci
status.premium: Premium
status.available: Tersedia
status.in-progress: Berjalan
status.completed: Selesai
status.skipped: Dilewati

unit.locked: Selesaikan unit sebelumnya untuk membuka unit ini.
unit.leave: Simpan dan keluar
unit.progress: Kemajuan
unit.review: Latihan akhir unit
unit.complete: Unit selesai!
unit.level-complete: Tingkat {{level}} selesai!
unit.accuracy: Ketepatan
unit.sentences: Kalimat
unit.words: Kata
unit.learned: Yang sudah Anda latih
unit.almost: Sedikit lagi
unit.almost-why: Anda perlu {{needed}} untuk menyelesaikan unit ini. Ulangi sekali lagi agar makin ingat.
unit.review-again: Ulangi lagi

match.title: Pasangkan kata
match.right: Cocok.
match.wrong: Keduanya tidak cocok.

pattern.title: Pola baru
pattern.shape: Susunannya
pattern.example: Contoh

build.title: Susun kalimatnya
build.answer: Jawaban Anda
build.bank: Kartu kata
build.check: Periksa
build.hint: Petunjuk
build.hint-step: Petunjuk {{step}} dari 3
build.hint-role: "Berikutnya: {{role}}"
build.hint-placed: Kartu berikutnya adalah {{word}}.
build.hint-done: Sudah lengkap. Periksa jawaban Anda.
build.hint-extra: Kalimatnya berakhir sebelum {{word}}.
build.right: Benar!
build.wrong: Belum tepat
build.wrong-at: Perhatikan posisi {{position}}.
build.missing: Masih ada yang kurang.
build.tries: "Sisa kesempatan: {{number}}"
build.solution: Ini jawabannya
build.placed: "{{word}} dipasang."
build.removed: "{{word}} dilepas."
build.insert: Sisipkan sebelum {{word}}
build.tip: Tahan kartu untuk melihat artinya. Ketuk di antara dua kartu untuk menyisipkan kartu lain.
build.object: Jawaban saya benar
build.objected: Sudah dicatat. Jawaban ini tidak dihitung salah dan bisa dilihat di Pengaturan.

type.title: Ketik kalimatnya
type.by-reading: Anda juga bisa mengetiknya dengan huruf Latin.
type.show-tiles: Lihat kartu
type.accents: "Perhatikan ejaannya: {{word}}"
type.other-form: "{{typed}} adalah bentuk lain. Perhatikan tanda pada hurufnya."
type.other-word: Kalimat ini memakai kata lain, bukan {{typed}}, jadi jawaban Anda tidak dinilai. Coba lagi atau lihat kartunya.

listen.title: Susun kalimat yang Anda dengar
listen.cannot: Tak bisa menyimak sekarang

find.title: "Ketuk bagian ini: {{role}}"

xray.button: Bedah
xray.title: Bedah kalimat
xray.meaning: Arti
xray.why: Mengapa di sini
xray.unsaid: Perlu diketahui
xray.also: Juga benar
xray.more: Selengkapnya
xray.clause.main: Induk kalimat
xray.clause.adverbial: Anak kalimat
xray.clause.relative: Klausa penjelas

word.form: Bentuk kamus
word.sentences: Kalimat dengan kata ini

correct.title: Ketuk bagian yang salah
correct.choose: Pilih pengganti yang tepat
correct.not-here: Bagian itu sudah benar. Coba lihat lagi.

story.title: Cerita
story.tip: Ketuk kalimat untuk melihat terjemahan dan membedahnya.
story.question: Pertanyaan {{number}} dari {{total}}
story.translate: Lihat terjemahan
story.reread: Baca lagi ceritanya

speak.title: Ucapkan kalimatnya
speak.record: Rekam
speak.stop: Berhenti
speak.play: Putar
speak.recording: Merekam… maksimal 15 detik
speak.private: Rekaman hanya tersimpan di perangkat ini dan dihapus saat Anda keluar dari aplikasi.
speak.reason: Dengan mikrofon, Anda bisa merekam kalimat dan mendengarkan suara sendiri. Rekaman tidak pernah dikirim dari perangkat Anda.
speak.denied: Mikrofon tidak aktif
speak.open-settings: Buka pengaturan
speak.browser-steps: Izinkan mikrofon untuk situs ini di pengaturan browser, lalu coba lagi.
speak.failed: Gagal merekam. Coba lagi.
speak.no-voice: Perangkat ini belum punya suara untuk bahasa ini. Anda bisa menambahkannya di pengaturan teks ke ucapan.

review.title: Latihan
review.empty: Belum ada yang perlu diulang — latihan berikutnya {{time}}
review.none-yet: Belum ada yang perlu diulang. Materi yang Anda pelajari di unit akan muncul lagi di sini.
review.weakest: Latih pola yang paling lemah
review.done: Latihan selesai!
review.remaining: "Masih perlu diulang: {{number}}"
review.more: Teruskan

words.title: Kata
words.search: Cari kata
words.empty: Kata yang Anda pelajari akan terkumpul di sini.
words.first-unit: Mulai unit pertama
words.strength: Kekuatan {{box}} dari 5
words.due-now: Saatnya diulang
words.due: "Latihan berikutnya: {{date}}"

patterns.title: Pola
patterns.search: Cari pola
patterns.practice: Latih pola ini
patterns.mastered: Dikuasai
patterns.growing: Sedang dipelajari
patterns.new: Belum dimulai

progress.title: Kemajuan
progress.power-how: Sebuah pola dikuasai setelah Anda berhasil mengingat kelima kalimatnya selama beberapa hari. Makin tinggi tingkatnya, makin besar daya yang didapat.
progress.mastered: Pola dikuasai
progress.units: Unit selesai
progress.of: "{{done}} dari {{total}}"
progress.days: 30 hari terakhir
progress.streak_other: "{{count}} hari berturut-turut"
progress.studied: "Jumlah hari berlatih: {{number}}"

paywall.title: Buka seluruh kursus
paywall.levels: Semua unit, dari A1 sampai C2
paywall.routes: Semua bahasa, dari bahasa apa pun
paywall.offline: Tanpa internet, tanpa iklan, tanpa akun
paywall.plan: Premium tahunan
paywall.price: "{{price}} per tahun"
paywall.trial_other: Gratis {{count}} hari, lalu {{price}} per tahun.
paywall.renewal: Langganan diperpanjang setiap tahun sampai Anda membatalkannya. Agar tidak ditagih, batalkan di akun toko aplikasi paling lambat 24 jam sebelum masa langganan atau uji coba berakhir.
paywall.unavailable: Harga tidak tersedia
paywall.buy: Beli
paywall.restore: Pulihkan pembelian
paywall.manage: Kelola langganan
paywall.nothing: Tidak ada langganan aktif
paywall.pending: Pembelian Anda menunggu persetujuan. Premium akan terbuka begitu toko aplikasi mengonfirmasinya.
paywall.failed: Toko aplikasi tidak dapat memprosesnya.
paywall.active: Premium aktif
paywall.privacy: Kebijakan privasi
paywall.terms: Ketentuan penggunaan

settings.title: Pengaturan
settings.routes: Bahasa Anda
settings.routes-note: Kemajuan tiap pasangan bahasa disimpan terpisah.
settings.add-route: Tambah bahasa
settings.level: Tingkat awal
settings.theme: Tema
settings.theme.light: Terang
settings.theme.dark: Gelap
settings.theme.colourful: Berwarna
settings.learning: Belajar
settings.speaking: Latihan berbicara
settings.readings: Cara baca di atas kata
settings.typing: Ketik kalimat yang sudah dihafal di Latihan
settings.listening: Soal menyimak di Latihan
settings.tile-speech: Bacakan kartu saat diketuk
settings.rate: Kecepatan suara
settings.slower: Lebih lambat
settings.faster: Lebih cepat
settings.data: Data Anda
settings.reset: Hapus kemajuan
settings.reset-ask: Hapus kemajuan untuk pasangan bahasa ini?
settings.reset-note: Riwayat unit, latihan, dan kosakatanya akan dihapus. Tindakan ini tidak dapat dibatalkan.

objections.title: Jawaban yang menurut Anda benar
objections.note: Daftar ini hanya tersimpan di perangkat ini, kecuali jika Anda mengekspornya.
objections.export: Ekspor daftar
objections.clear: Kosongkan daftar

backup.export: Ekspor cadangan
backup.import: Impor cadangan
backup.anki: Ekspor kalimat untuk Anki
backup.ask: Ganti kemajuan Anda dengan cadangan ini?
backup.made: Disimpan pada {{date}}
backup.summary: "Unit selesai: {{units}} · Materi latihan: {{items}}"
backup.warning: Semua kemajuan di perangkat ini akan diganti. Cadangan tidak mencakup Premium.
backup.confirm: Ganti
backup.done: Cadangan berhasil diimpor.
backup.cut-off: Cadangan ini tidak lengkap atau rusak. Tidak ada yang diubah.
backup.foreign: File ini bukan cadangan dari aplikasi ini. Tidak ada yang diubah.
backup.newer: Cadangan ini berasal dari versi yang lebih baru. Perbarui aplikasi dulu. Tidak ada yang diubah.
backup.too-large: File ini lebih dari 20 MB, jadi pasti bukan cadangan. Tidak ada yang diubah.
backup.failed: File tidak dapat dibuka atau disimpan.

about.title: Tentang
about.version: Versi {{version}}
about.privacy: Privasi
about.privacy-text: Tidak ada akun, iklan, ataupun analitik. Kemajuan dan rekaman Anda hanya tersimpan di perangkat ini dan tidak dicadangkan ke cloud. Untuk memindahkan kemajuan, ekspor cadangan di Pengaturan.
about.course: Cara kursus ini dibuat
about.course-text: Kursus ini ditulis dan ditinjau oleh model bahasa AI. Belum ada penutur asli yang meninjaunya, jadi mungkin masih ada kesalahan.
about.checked: Sejauh mana tiap bahasa diperiksa
about.reviews: "Tinjauan model independen: {{number}}"
about.blind-solve: Model lain telah mengerjakan sebagian soalnya tanpa melihat jawaban.
about.spelled: Ejaannya telah diperiksa dengan kamus.
about.not-spelled: Tidak ada kamus andal yang bisa dipakai untuk memeriksa ejaannya.
about.least-checked: "Bahasa yang paling sedikit diperiksa: {{languages}}"
about.licences: Lisensi
about.licences-text: Teks kursus adalah milik aplikasi ini. Aplikasi ini dibuat dengan karya sumber terbuka berikut.

storage.save-failed: Kemajuan Anda gagal disimpan. Kosongkan sebagian ruang penyimpanan, lalu coba lagi.
storage.blocked: Browser ini memblokir penyimpanan, jadi kemajuan Anda akan hilang saat browser ditutup.
storage.damaged: Sebagian data kemajuan rusak
storage.damaged-text: Anda bisa melanjutkan dengan data yang masih terbaca atau mulai dari awal. Tidak ada yang dihapus.
storage.keep: Pakai yang masih terbaca
storage.reset-keep-route: Hapus, kecuali pilihan bahasa
storage.reset-all: Hapus semuanya
storage.newer: Kemajuan Anda disimpan oleh aplikasi versi yang lebih baru. Perbarui aplikasi untuk melanjutkan. Tidak ada yang diubah.

error.title: Terjadi kesalahan
error.text: Kemajuan yang tersimpan tetap aman.
error.not-found: Halaman ini tidak ada.
error.pack: Bahasa ini gagal dimuat.
