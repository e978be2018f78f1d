labels:
  DEFINITE: penanda tentu
  INDEFINITE: suatu, sejumlah
  SINGULAR: tunggal
  PLURAL: jamak
  DUAL: bentuk untuk dua
  MASCULINE: maskulin
  FEMININE: feminin
  NEUTER: netral
  COMMON_GENDER: gender umum
  ANIMATE: bernyawa
  INANIMATE: tak bernyawa
  NOUN_CLASS: kelas kata benda
  CLASSIFIER: kata penggolong
  FIRST_PERSON: orang pertama
  SECOND_PERSON: orang kedua
  THIRD_PERSON: orang ketiga
  INCLUSIVE: termasuk pendengar
  EXCLUSIVE: tanpa pendengar
  SUBJECT: subjek
  OBJECT: objek
  TOPIC: topik
  FOCUS: fokus
  EMPHASIS: penegas
  CONTRAST: pertentangan
  NOMINATIVE: nominatif
  ACCUSATIVE: akusatif
  GENITIVE: genitif
  DATIVE: datif
  INSTRUMENTAL: instrumental
  LOCATIVE: lokatif
  PREPOSITIONAL: preposisional
  ABLATIVE: ablatif
  VOCATIVE: sapaan
  PARTITIVE: partitif
  ERGATIVE: penanda pelaku
  OBLIQUE: oblik
  COMITATIVE: bersama
  ABESSIVE: tanpa
  INESSIVE: di dalam
  ELATIVE: dari dalam
  ILLATIVE: ke dalam
  ADESSIVE: di, pada
  ALLATIVE: ke, menuju
  SUPERESSIVE: di atas
  SUBLATIVE: ke atas
  DELATIVE: dari atas, tentang
  ESSIVE: sebagai
  TRANSLATIVE: menjadi
  TERMINATIVE: sampai
  POSSESSIVE: kepemilikan
  CONSTRUCT: kata benda terangkai
  EZAFE: vokal penghubung
  PRESENT: kala kini
  PAST: kala lampau
  FUTURE: kala mendatang
  PERFECT: perfek
  PAST_PERFECT: lampau terdahulu
  IMPERFECT: lampau berlangsung
  AORIST: lampau sederhana
  PROGRESSIVE: sedang berlangsung
  HABITUAL: kebiasaan
  PERFECTIVE: tuntas
  IMPERFECTIVE: berlangsung atau berulang
  EXPERIENTIAL: pernah dialami
  RESULTATIVE: hasil
  DURATIVE: keadaan berlanjut
  CHANGE_OF_STATE: keadaan baru
  DIRECTIONAL: arah
  INDICATIVE: indikatif
  SUBJUNCTIVE: subjungtif
  CONDITIONAL: pengandaian
  IMPERATIVE: perintah
  JUSSIVE: jusif
  OPTATIVE: harapan
  VOLITIONAL: niat
  NECESSITATIVE: keharusan
  POTENTIAL: kemampuan
  EVIDENTIAL: kabar atau simpulan
  PRESUMPTIVE: dugaan
  INFINITIVE: infinitif
  SUPINE: supinum
  STEM: pangkal kata
  PARTICIPLE: partisip
  GERUND: gerundium
  CONVERB: kata kerja penyambung
  VERBAL_NOUN: kata benda tindakan
  ATTRIBUTIVE: penjelas kata benda
  ADVERBIAL: keterangan
  PASSIVE: pasif
  CAUSATIVE: menyuruh atau membiarkan
  REFLEXIVE: diri sendiri
  RECIPROCAL: saling
  APPLICATIVE: dilakukan untuk seseorang
  ACTOR_VOICE: fokus pelaku
  OBJECT_VOICE: fokus objek
  LOCATIVE_VOICE: fokus tujuan
  COMPARATIVE: lebih
  SUPERLATIVE: paling
  FAMILIAR: akrab
  POLITE: sopan
  HONORIFIC: hormat
  HUMBLE: merendah
  SOFTENER: kata penghalus
  QUESTION: tanya
  RELATIVE: yang
  LINKER: kata penghubung
  QUOTATIVE: penanda kutipan
  NOMINALIZER: pembentuk kata benda
  NEGATIVE: negatif
  AUXILIARY: kata kerja bantu
  COPULA: adalah
  PLACEHOLDER: pengisi tempat
  IMPERSONAL: tanpa pelaku
  PARTICLE: partikel
  PART: bagian lainnya
notes:
  subject-first: Subjek biasanya membuka klausa, sehingga pendengar langsung tahu siapa atau apa yang dimaksud.
  subject-before-verb: Subjek mendahului kata kerja. Sebutkan dulu siapa atau apa, baru tindakannya.
  subject-after-verb-second: Jika kalimat dibuka dengan unsur lain, kata kerja tetap di posisi kedua dan subjek pindah ke belakangnya.
  subject-after-verb: Kata kerja disebut lebih dulu, lalu subjek menyusul untuk menyatakan siapa atau apa yang dimaksud.
  subject-after-verb-in-question: Dalam pertanyaan, subjek pindah ke belakang kata kerja, atau ke belakang kata kerja bantu jika ada.
  subject-before-complement: Sebutkan dulu orang atau bendanya, baru jelaskan siapa, apa, atau bagaimana keadaannya.
  subject-after-complement: Penjelasannya disebut lebih dulu, lalu orang atau benda yang dijelaskan.
  new-subject-last: Subjek yang masih baru bagi pendengar disebut paling akhir.
  existing-thing-after-verb: Untuk menyatakan adanya sesuatu, ucapkan dulu kata kerjanya, baru sebutkan bendanya.
  placeholder-subject: $1 mengisi tempat subjek di samping kata kerja, tetapi tidak merujuk pada apa pun.
  verb-after-subject: Kata kerja mengikuti subjek. Sebutkan siapa atau apa, lalu tindakan atau keadaannya.
  verb-second: Dalam induk kalimat, kata kerja menempati posisi kedua, apa pun frasa pembukanya.
  verb-last: Kata kerja menutup klausa. Siapa, apa, di mana, dan kapan disebut sebelumnya.
  verb-last-after: Setelah $1, kata kerja diletakkan di akhir klausa.
  verb-last-in-subclause: Dalam anak kalimat, kata kerja diletakkan di akhir.
  verb-first: Kata kerja biasanya membuka klausa. Kejadiannya disebut dulu, baru siapa yang terlibat.
  verb-first-no-subject: Di sini subjek tidak diucapkan, jadi klausa bisa langsung dimulai dengan kata kerja.
  verb-first-after-clause: Klausa pembuka mengisi posisi pertama, jadi kata kerja utama langsung mengikutinya.
  verb-first-in-question: Kata kerja di awal menandai pertanyaan yang bisa dijawab dengan ya atau tidak.
  verb-first-in-command: Perintah dimulai dengan kata kerja, sehingga pendengar langsung tahu apa yang harus dilakukan.
  verb-after-question-word: Frasa tanya berada di awal, dan kata kerja langsung mengikutinya.
  verb-after-opener: Frasa pembuka menjadi titik tolak, lalu kata kerja menyatakan apa yang terjadi.
  verb-after-linker: Kata penghubung membuka klausa, lalu kata kerja menyusul seperti dalam pernyataan biasa.
  verb-before-object: Kata kerja disebut dulu, baru kata-kata yang melengkapi maknanya.
  verb-after-object: Kata-kata yang melengkapi makna kata kerja disebut dulu, baru kata kerjanya.
  verb-before-clause: Kata kerja disebut dulu dan mengantarkan klausa yang melengkapi maksudnya.
  verb-before-new-subject: Saat kalimat memperkenalkan orang atau hal baru, kata kerja disebut dulu sebagai pengantarnya.
  verb-before-subject-after: Jika klausa dibuka dengan $1, kata kerja pindah ke depan subjek.
  verb-first-in-condition: Kata kerja di awal menandai klausa ini sebagai syarat, tanpa perlu kata penghubung.
  verb-after-experiencer: Orang yang merasakan, memerlukan, atau memiliki sesuatu disebut dulu, baru kata kerjanya.
  second-verb-last: Hanya bagian pertama kata kerja yang berada di depan. Sisanya diletakkan di akhir klausa.
  second-verb-follows: Kata kerja pertama berada di depan, dan bagian yang melengkapi maknanya menyusul.
  helper-before-verb: Kata kerja bantu mendahului kata kerja yang menyatakan tindakan.
  helper-after-verb: Tindakannya disebut dulu. Kata kerja bantu menyusul untuk menyatakan waktu, kemampuan, keharusan, atau sikap.
  main-verb-before-helper: Kata kerja yang menyatakan tindakan mendahului kata kerja bantu.
  verbs-together: Bagian-bagian kata kerja berdampingan dan menjadi satu kesatuan.
  verbs-in-time-order: Deretan kata kerja mengikuti urutan kejadian. Yang terjadi lebih dulu disebut lebih dulu.
  result-after-verb: Tindakannya disebut dulu, lalu kata yang menyatakan hasil atau arahnya.
  object-after-verb: Objek mengikuti kata kerja. Tindakannya dulu, baru siapa atau apa yang dikenainya.
  object-before-verb: Objek mendahului kata kerja. Sasarannya dulu, baru tindakannya.
  object-between-verbs: Kedua bagian kata kerja membentuk bingkai, dan objek berada di dalamnya.
  object-after-subject: Pelaku biasanya disebut sebelum orang atau benda yang dikenai tindakan.
  object-after-receiver: Sebutkan dulu penerimanya, baru apa yang diterima.
  object-before-receiver: Sebutkan dulu apa yang diberikan, baru penerimanya.
  object-before-verb-with: $1 membawa objek ke depan kata kerja, yang lalu menyatakan apa yang dilakukan terhadapnya.
  receiver-before-object: Penerima disebut sebelum hal yang diberikan, ditunjukkan, atau disampaikan.
  receiver-after-object: Sebutkan dulu bendanya, baru orang yang menerimanya.
  receiver-after-verb: Orang yang dituju oleh suatu tindakan disebut setelah kata kerja.
  receiver-before-verb: Orang yang dituju oleh suatu tindakan disebut sebelum kata kerja.
  pronoun-before-verb: Kata ganti pendek tanpa tekanan diletakkan di depan kata kerja, sekalipun kata benda lazimnya di belakang.
  pronoun-attached-after-verb: Pada bentuk ini, kata ganti pendek mengikuti kata kerja dan melekat padanya.
  pronoun-early: Kata ganti pendek merujuk pada hal yang sudah diketahui, jadi letaknya sebelum informasi yang lebih baru.
  clitic-second: Kata pendek tanpa tekanan tidak bisa membuka klausa. Letaknya tepat setelah kata atau frasa pertama.
  clitic-cluster: Kata-kata pendek tanpa tekanan bersandar pada kata sebelumnya dan berderet dengan urutan tetap.
  complement-after-verb: Identitas, sifat, atau keadaan baru seseorang atau sesuatu disebut setelah kata kerja.
  complement-before-verb: Identitas, sifat, atau keadaan baru seseorang atau sesuatu disebut sebelum kata kerja.
  complement-after-subject: Penjelasan mengikuti orang atau benda yang dijelaskan.
  complement-first: Penjelasan membuka klausa karena itulah hal utama yang ingin disampaikan.
  complement-after-object: Sebutkan dulu objeknya, baru keadaan, perubahan, atau sebutannya.
  topic-first: Kalimat menyebut topiknya lebih dulu, lalu menyatakan sesuatu tentangnya.
  topic-before-comment: Topik mendahului pernyataan tentangnya, sekalipun kalimat dibuka dengan keterangan lain.
  subject-after-topic: Topik menentukan lingkup pembicaraan, lalu subjek menyebut siapa atau apa yang penting di dalamnya.
  focus-before-verb: Posisi tepat sebelum kata kerja diisi informasi yang baru atau paling penting.
  verb-after-focus: Kata kerja berada tepat setelah kata-kata yang paling ditekankan.
  focus-last: Yang sudah diketahui disebut di awal, sedangkan yang baru atau penting disebut di akhir.
  emphasis-first: Frasa dipindahkan ke depan untuk ditegaskan atau dipertentangkan dengan hal lain.
  experiencer-first: Orang yang merasakan, memerlukan, atau memiliki sesuatu disebut dulu, meskipun ia bukan subjek kalimat.
  experiencer-before-verb: Orang yang mengalami disebut sebelum kata yang menyatakan perasaan, kebutuhan, atau kepemilikannya.
  experiencer-after-verb: Perasaan, kebutuhan, atau keadaan disebut dulu, baru orang yang mengalaminya.
  thing-after-experiencer: Orangnya disebut dulu, lalu apa yang dimiliki, disukai, atau diperlukannya.
  doer-after-verb: Pelaku disebut setelah kata kerja, sekalipun pokok kalimatnya hal lain.
  doer-before-verb: Pelaku disebut sebelum kata kerja, sekalipun ia bukan subjeknya.
  time-first: Keterangan waktu bisa membuka klausa sebagai latar bagi semua yang menyusul.
  time-before-verb: Sebutkan dulu waktunya, baru kejadian atau keadaannya.
  time-after-verb: Keterangan waktu mengikuti kata kerja, kecuali jika dikedepankan sebagai latar.
  time-after-subject: Keterangan waktu muncul di awal, tepat setelah orang atau benda yang dibicarakan.
  time-before-place: Jika keduanya disebut, waktu biasanya mendahului tempat.
  frequency-before-verb: Kata pendek yang menyatakan seberapa sering, atau sudah belumnya sesuatu, mendahului kata kerja utama.
  frequency-after-verb: Kata pendek yang menyatakan seberapa sering, atau sudah belumnya sesuatu, mengikuti kata kerja penanda kala.
  duration-after-verb: Berapa lama atau berapa kali sesuatu terjadi disebut setelah kata kerja.
  place-first: Keterangan tempat bisa membuka klausa sebagai latar bagi apa yang ada atau terjadi di sana.
  place-after-verb: Kata kerja disebut dulu, lalu keterangan tempat menyatakan di mana, ke mana, atau dari mana.
  place-before-verb: Di mana, ke mana, atau dari mana disebut sebelum kata kerja.
  place-before-time: Tempat biasanya mendahului waktu. Di mana dulu, baru kapan.
  place-after-subject: Sebutkan dulu orang atau bendanya, baru tempatnya.
  destination-after-verb: Tempat yang akhirnya dicapai disebut setelah kata kerja, sebagai hasil tindakan itu.
  manner-after-verb: Sebutkan dulu tindakannya, lalu tambahkan bagaimana, mengapa, seberapa, atau dengan siapa.
  manner-before-verb: Bagaimana, mengapa, seberapa, atau dengan siapa disebut sebelum kata kerja.
  manner-after-object: Kata kerja dan objeknya tetap berdampingan, lalu keterangannya menyusul.
  manner-after-subject: Karena kata kerja dihilangkan, keterangan cara langsung mengikuti subjek.
  manner-first: Sebab atau keadaan bisa membuka klausa sebagai latar bagi kelanjutannya.
  detail-before-description: Kata yang mengukur atau membatasi suatu sifat diletakkan sebelum sifat itu.
  detail-after-description: Sebutkan dulu sifatnya, baru kata-kata yang mengukur atau membatasinya.
  detail-between-verbs: Rincian tindakan diletakkan di antara kedua bagian kata kerja.
  coverb-before-verb: Frasa dengan $1 menjadi pengantar, jadi letaknya sebelum tindakan atau penjelasan utama.
  standard-before-adjective: Sebutkan dulu pembandingnya, baru sifat yang dibandingkan.
  standard-after-adjective: Sebutkan dulu sifatnya, baru pembandingnya.
  comparison-first: Jika dua hal berubah seiring, tiap bagian dibuka dengan kata yang menyatakan bertambah atau berkurang.
  long-phrase-last: Frasa panjang atau tambahan bisa diletakkan di akhir agar inti kalimat tidak terpecah.
  question-word-first: Kata tanya membuka klausa, sehingga pendengar langsung tahu apa yang ditanyakan.
  question-word-in-place: Kata tanya tidak pindah ke depan. Letaknya sama dengan letak jawabannya.
  question-word-before-verb: Kata tanya berada tepat sebelum kata kerja, tempat jatuhnya tekanan utama.
  question-particle-first: $1 membuka klausa dan menjadikannya pertanyaan.
  question-particle-last: $1 di akhir menandai pertanyaan. Urutan kata lainnya tidak berubah.
  question-particle-after-focus: $1 membentuk pertanyaan dan berada tepat setelah kata yang ditanyakan.
  negation-before-verb: Kata ingkar mendahului kata kerja yang disangkalnya.
  negation-after-verb: Kata ingkar mengikuti kata kerja penanda kala.
  negation-before-verb-in-subclause: Dalam anak kalimat, kata ingkar diletakkan sebelum kata kerja.
  negation-before-denied: Kata ingkar berada tepat sebelum bagian yang disangkalnya.
  negation-after-denied: Sebutkan dulu benda atau sifatnya, lalu sangkal dengan kata ingkar.
  negation-first: Kata ingkar membuka klausa dan menyangkal apa yang menyusul.
  negation-last: Kata ingkar berada di akhir dan menyangkal apa yang disebut sebelumnya.
  verb-after-negation: Kata ingkar berada di depan, dan kata kerja yang disangkalnya menyusul.
  adverb-before-verb: Kata pendek yang membatasi atau memberi nuansa pada pernyataan diletakkan sebelum tindakan atau sifatnya.
  adverb-after-verb: Kata pendek yang membatasi atau memberi nuansa pada pernyataan mengikuti kata kerja penanda kala.
  comment-first: Kata yang menyatakan sikap pembicara terhadap seluruh pernyataan bisa diletakkan di depannya.
  particle-first: $1 membuka klausa dan menandai jenis pesan yang akan disampaikan.
  particle-second: $1 tidak bisa membuka klausa. Letaknya setelah kata atau frasa pertama.
  particle-last: $1 berada di akhir dan memberi nuansa pada semua yang diucapkan sebelumnya.
  particle-before-focus: $1 berada tepat sebelum kata yang ditonjolkannya. Jika dipindahkan, maknanya berubah.
  particle-after-focus: $1 berada tepat setelah kata yang ditonjolkannya. Jika dipindahkan, maknanya berubah.
  marker-before-verb: $1 mendahului kata kerja untuk menunjukkan kapan tindakan terjadi atau sudah sampai tahap mana.
  marker-after-verb: $1 mengikuti kata kerja untuk menunjukkan apakah tindakan sudah, sedang, atau akan terjadi.
  response-first: Salam, tanggapan, atau jawaban singkat diucapkan lebih dulu, di luar kalimat yang menyusul.
  address-first: Sapaan di awal menarik perhatian lawan bicara. Sapaan itu berada di luar kalimatnya.
  address-last: Sapaan bisa ditambahkan di akhir, setelah pesannya lengkap.
  courtesy-before-verb: Kata santun mendahului kata kerja dan memperhalus permintaan sejak awal.
  courtesy-last: Kata santun di akhir membuat seluruh kalimat terdengar sopan.
  tag-last: Pertanyaan singkat di akhir mengajak pendengar untuk mengiyakan.
  aside-after-phrase: Sisipan mengikuti kata yang dikomentarinya. Tanpa sisipan itu pun kalimatnya sudah lengkap.
  fragment-alone: Jawaban singkat atau seruan tidak perlu berupa kalimat lengkap. Selebihnya jelas dari situasi.
  linker-first: Kata penghubung membuka klausa dan menunjukkan kaitannya dengan bagian lain.
  linker-last: Kata penghubung menutup klausa dan mengaitkan seluruh klausa itu dengan bagian lain kalimat.
  linker-between-clauses: Kata ini menghubungkan dua pernyataan setara dan berada di antara keduanya. Urutan masing-masing tidak berubah.
  linker-opens-sentence: Kata penghubung di awal mengaitkan pernyataan ini dengan ucapan sebelumnya.
  linker-after-subject: Kata penghubung ini berada di dalam klausa, setelah orang atau benda yang dibicarakan.
  linker-after-verb: Kata penghubung ini mengikuti kata kerja, bukan membuka klausa.
  linker-before-verb: Kata penghubung ini mendahului tindakan atau penjelasan yang diantarkannya.
  linker-takes-first-place: $1 mengisi posisi pertama dalam klausa, jadi kata kerja langsung mengikutinya.
  correlative-opens-main: $1 menyambung klausa sebelumnya dan mengantarkan kelanjutannya.
  relative-word-first: Kata yang merujuk kembali pada kata benda membuka klausa penjelas, apa pun fungsinya di sana.
  opener-first: $1 membuka klausa, apa pun fungsinya di sana, bersama kata-kata yang menyertainya.
  relative-after-noun: Sebutkan dulu orang atau bendanya. Klausa yang menjelaskannya menyusul.
  relative-before-noun: Seluruh klausa penjelas disebut dulu, baru kata benda yang dijelaskannya.
  clause-before-main: Klausa yang memberi latar disebut dulu dan mengantarkan pokok kalimat.
  clause-after-main: Pokok kalimat disebut dulu, lalu klausa ini menjelaskan atau melengkapinya.
  content-before-verb: Isi ucapan, pikiran, atau keinginan disebut dulu, baru kata kerja yang melaporkannya.
  content-after-verb: Isi ucapan, pikiran, atau keinginan mengikuti kata kerja yang mengantarkannya.
  quotative-after-quote: $1 menutup ucapan atau pikiran yang dikutip, seperti tanda petik yang dilisankan.
  converb-before-main: Kata kerja ini menutup klausa dalam bentuk penyambung, tanda bahwa tindakan utama masih akan menyusul.
  infinitive-last: Infinitif menutup kelompoknya, setelah semua kata yang menyertainya.
  infinitive-first: Bentuk kata kerja ini tidak perlu subjek sendiri. Letaknya di awal kelompok, dan rinciannya menyusul.
  reporting-verb-after-quote: Setelah kutipan langsung, kata kerja pengutip mendahului pembicaranya.
  subject-after-particle: $1 tidak bisa langsung diikuti kata kerja. Subjek harus muncul dulu, berupa kata benda atau kata ganti yang melekat.
  adjective-before-noun: Kata penjelas diletakkan sebelum kata bendanya.
  adjective-after-noun: Kata benda disebut dulu, lalu kata yang menjelaskannya.
  word-before-noun: $1 diletakkan sebelum kata bendanya.
  word-after-noun: $1 diletakkan setelah kata bendanya.
  word-before-word: Jika dipakai bersama, $1 mendahului $2.
  owner-before-thing: Pemilik disebut dulu, baru yang dimilikinya.
  owner-after-thing: Bendanya disebut dulu, baru pemiliknya.
  definite-known: $1 menandakan bahwa pendengar tahu orang atau benda mana yang dimaksud.
  indefinite-new: $1 memperkenalkan orang atau benda yang belum diketahui pendengar.
  definite-ending: Benda tertentu yang sudah diketahui ditandai dengan akhiran, bukan kata tersendiri.
  definite-for-general: Kata benda yang berarti seluruh jenisnya, atau suatu gagasan umum, memakai bentuk tentu.
  definite-repeated: Jika kata benda berbentuk tentu, kata penjelasnya juga diberi penanda tentu.
  no-article: Kata benda tidak diberi kata sandang jika menyatakan peran, bahan, atau jenis, bukan benda tertentu.
  partitive-amount: $1 menandai sebagian yang tidak tentu jumlahnya, bukan keseluruhan.
  article-agrees: Kata sandang berubah bentuk sesuai dengan kata bendanya.
  adjective-agrees: Kata penjelas berubah bentuk sesuai dengan orang atau benda yang dijelaskannya.
  adjective-ending-after: Akhiran kata sifat bergantung pada kata di depannya, dalam hal ini $1.
  adjective-is-verb: Kata sifat bisa langsung menjadi predikat, jadi tidak perlu kata kerja penghubung.
  word-agrees-with: Bentuk $1 mengikuti $2 dan ikut berubah jika kata itu berubah.
  noun-gender: Gender kata $1 adalah $2, dan kata-kata yang menyertainya harus disesuaikan.
  noun-class-agrees: Kata benda $1 termasuk kelas tertentu, dan kata yang merujuk padanya memakai penanda kelas itu.
  things-plural-as-singular: Jika bentuk jamak merujuk pada benda, bukan orang, kata-kata yang menyertainya tetap tunggal.
  plural-form: Yang dimaksud lebih dari satu, jadi kata ini berbentuk jamak.
  plural-with: $1 menunjukkan bahwa yang dimaksud lebih dari satu.
  word-never-changes: Dalam pemakaian ini, bentuk $1 tetap dan tidak mengikuti kata lain.
  doubling: Pengulangan kata bisa menyatakan keragaman atau hal yang berulang, serta menguatkan atau meringankan makna.
  singular-after-number: Bilangan atau kata penunjuk jumlah sudah menyatakan banyaknya, jadi kata benda tetap tunggal.
  number-takes-form: Dengan $1, benda yang dihitung atau diukur memakai bentuk yang disebut $2.
  dual-for-two: Dua orang atau dua benda punya bentuk tersendiri, berbeda dari bentuk jamak.
  classifier-needed: Untuk menghitung atau menunjuk sesuatu, tambahkan kata penggolong seperti $1.
  classifier-for-noun: Tiap jenis benda punya kata penggolong sendiri. $1 dipakai untuk $2.
  preposition-takes-case: Setelah $1, kata benda dan kata-kata yang menyertainya memakai bentuk yang disebut $2.
  postposition-takes-case: $1 mengikuti kata benda, dan kata benda itu memakai bentuk yang disebut $2.
  verb-takes-case: Orang atau benda yang melengkapi $1 memakai bentuk yang disebut $2. Hafalkan keduanya sekaligus.
  subject-case: Subjek memakai bentuk yang disebut $1, sehingga fungsinya jelas di mana pun letaknya.
  object-case: Orang atau benda yang dikenai tindakan memakai bentuk yang disebut $1.
  receiver-case: Orang yang diberi, ditunjuki, atau diberi tahu sesuatu memakai bentuk yang disebut $1.
  owner-case: Pemilik sesuatu dinyatakan dengan bentuk yang disebut $1.
  experiencer-case: Orang yang merasakan, memerlukan, atau memiliki sesuatu dinyatakan dengan bentuk yang disebut $1.
  complement-case: Dengan kata kerja ini, identitas atau keadaan baru seseorang memakai bentuk yang disebut $1.
  location-case: Untuk menyatakan tempat sesuatu berada atau terjadi, pakai bentuk yang disebut $1.
  destination-case: Untuk menyatakan tujuan gerakan, pakai bentuk yang disebut $1.
  source-case: Untuk menyatakan titik awal atau asal sesuatu, pakai bentuk yang disebut $1.
  means-case: Alat, kendaraan, atau orang yang menyertai suatu tindakan memakai bentuk yang disebut $1.
  time-case: Keterangan waktu seperti ini memakai bentuk yang disebut $1.
  negation-case: Dalam kalimat negatif, hal yang tidak ada atau disangkal memakai bentuk yang disebut $1.
  address-form: Nama atau gelar memakai bentuk khusus saat orangnya dipanggil atau disapa.
  specific-object-marked: Objek diberi penanda jika yang dimaksud sudah tertentu, dan tanpa penanda jika yang mana saja boleh.
  animate-object: Objek berupa orang atau hewan diberi penanda yang berbeda dari objek berupa benda.
  whole-or-partial-object: Bentuk objek menunjukkan apakah tindakan mengenai seluruhnya, atau hanya sebagian atau belum tuntas.
  ergative-doer: Jika kata kerja jenis ini menyatakan tindakan yang sudah selesai, pelakunya diberi penanda khusus.
  topic-marker: $1 menandai topik kalimat. Bagian selebihnya menyatakan sesuatu tentang topik itu.
  subject-marker: $1 menandai subjek, yaitu yang bertindak, yang ada, atau yang dijelaskan.
  object-marker: $1 menandai objek, yaitu orang atau benda yang dikenai tindakan.
  receiver-marker: $1 menandai orang yang menerima sesuatu atau mendapat manfaat dari suatu tindakan.
  place-marker: $1 menandai tempat seseorang atau sesuatu berada.
  action-place-marker: $1 menandai tempat berlangsungnya tindakan, bukan sekadar letak sesuatu.
  destination-marker: $1 menandai tujuan gerakan.
  source-marker: $1 menandai titik awal atau asal sesuatu.
  time-marker: $1 menandai waktu terjadinya sesuatu.
  means-marker: $1 menandai alat, kendaraan, atau cara yang dipakai.
  position-noun: $1 menyatakan posisi dan dirangkai dengan kata benda untuk menunjukkan letak persis sesuatu.
  modifier-linker: $1 menghubungkan penjelasan dengan kata yang dijelaskannya.
  possession-with: $1 menghubungkan pemilik dengan miliknya.
  possessive-ending: Akhiran pada benda yang dimiliki menunjukkan siapa pemiliknya.
  possessive-agrees: Kata ganti milik disesuaikan dengan benda yang dimiliki.
  own-possessive: Jika pemiliknya adalah subjek klausa yang sama, pakai $1.
  ezafe-link: Vokal penghubung pada kata benda mengaitkannya dengan penjelasan atau pemilik yang menyusul.
  construct-state: Dua kata benda dirangkai, bendanya dulu lalu pemiliknya. Hanya yang terakhir yang bisa diberi kata sandang.
  pronoun-in-word: Di sini kata ganti menyatu dengan kata lain, tidak berdiri sendiri.
  pronoun-repeats-noun: $1 merujuk pada orang atau benda yang juga disebut di bagian lain kalimat. Pola ini memakai keduanya.
  reflexive-verb: Dalam makna ini, kata kerja disertai $1, yang merujuk kembali pada subjek.
  inclusive-we: Keduanya merujuk pada kelompok pembicara. $1 mencakup pendengar, sedangkan $2 tidak.
  verb-agrees: Kata kerja berubah bentuk sesuai dengan subjeknya.
  verb-agrees-gender: Bentuk kata kerja ini juga menunjukkan gender subjeknya.
  verb-agrees-with-object: Dalam pola ini, kata kerja disesuaikan dengan sasaran tindakan, bukan pelakunya.
  verb-form-after: Setelah $1, kata kerja memakai bentuk yang disebut $2.
  verb-form-before: Sebelum $1, kata kerja memakai bentuk yang disebut $2.
  plain-verb-with: Kata kerja yang menyertai $1 tetap dalam bentuk dasarnya, tanpa tambahan.
  one-verb-changes: Hanya satu kata kerja dalam kelompok ini yang menunjukkan pelaku dan kala. Bentuk yang lain tetap.
  verb-linker: $1 menghubungkan kata kerja dengan kata yang dilengkapinya.
  auxiliary-forms-tense: Kata kerja bantu $1 bergabung dengan kata kerja utama menjadi bentuk yang disebut $2.
  auxiliary-choice: Tiap kata kerja punya kata kerja bantu sendiri untuk bentuk lampau. $1 memakai $2.
  helper-carries-tense: Kalimat tanya dan negatif memerlukan kata kerja bantu $1, yang menunjukkan kala sebagai ganti kata kerja utama.
  negative-verb: $1 adalah kata kerja negatif, yang berfungsi sebagai kata kerja sekaligus menyangkal.
  negative-in-verb: Unsur negatif sudah menyatu dalam kata kerja, jadi tidak perlu kata tersendiri.
  negative-concord: $1 tidak bisa menyangkal sendirian. Kata kerjanya juga harus negatif.
  single-negative: $1 sudah membuat klausa menjadi negatif, jadi tidak perlu kata ingkar lain.
  split-verb: $1 adalah satu kata kerja dengan dua bagian, yang bisa terpisah dalam kalimat.
  light-verb: $1 bergabung dengan kata lain menjadi satu kata kerja. Maknanya terletak pada kata lain itu.
  compound-verb-nuance: Setelah kata kerja lain, $1 kehilangan makna aslinya dan menunjukkan ketuntasan, arah, atau siapa yang diuntungkan.
  perfective-for-whole: Bentuk kata kerja ini menampilkan tindakan sebagai satu kesatuan yang tuntas.
  imperfective-for-ongoing: Bentuk kata kerja ini menampilkan tindakan yang berlangsung atau berulang, tanpa memandang akhirnya.
  perfect-for-result: Bentuk ini menyatakan sesuatu yang sudah terjadi dan masih berpengaruh sekarang.
  present-for-habit: Bentuk kata kerja ini menyatakan hal yang rutin terjadi atau berlaku umum.
  present-for-future: Bentuk kini bisa dipakai untuk masa depan jika waktunya jelas dari bagian lain kalimat.
  present-for-continuing: Hal yang sudah dimulai dan masih berlangsung memakai bentuk kini.
  perfect-for-continuing: Hal yang sudah dimulai dan masih berlangsung memakai bentuk perfek, bukan bentuk kini.
  tense-matches-time: Kala kata kerja harus sesuai dengan waktu yang ditunjukkan bagian lain kalimat.
  new-situation: $1 menunjukkan bahwa keadaan telah berubah dan kini berbeda dari sebelumnya.
  lasting-state: $1 menunjukkan keadaan yang bertahan setelah tindakan yang menimbulkannya.
  subjunctive-for-unreal: Kata kerja memakai bentuk khusus untuk hal yang diinginkan, diragukan, atau dibayangkan, bukan dinyatakan sebagai fakta.
  hearsay-form: Bentuk kata kerja ini menunjukkan bahwa pembicara mendengar atau menyimpulkannya, bukan melihat sendiri.
  linking-verb-form: Bentuk $1 menyambungkan tindakan ini ke kata kerja berikutnya, yang menunjukkan kala untuk keduanya.
  motion-verb-kind: Kata kerja untuk pergi berbeda menurut cara bepergian, atau sekali jalan dan berkali-kali. Perjalanan ini memerlukan $1.
  actor-voice: Bentuk kata kerja ini menjadikan pelaku sebagai pusat kalimat.
  object-voice: Bentuk kata kerja ini menjadikan orang atau benda yang dikenai tindakan sebagai pusat kalimat.
  transitive-pair: $1 dipakai jika sesuatu terjadi dengan sendirinya, dan $2 jika ada yang membuatnya terjadi.
  be-for-identity: $1 menghubungkan orang atau benda dengan identitasnya.
  be-for-state: $1 menyatakan keadaan atau letak orang atau benda, bukan identitasnya.
  animate-or-thing: Pakai $1 untuk makhluk hidup dan $2 untuk benda.
  vowel-harmony: Vokal pada akhiran atau partikel berubah mengikuti vokal sebelumnya.
  form-by-next-sound: Bentuk $1 dipilih sesuai dengan bunyi awal kata berikutnya.
  form-by-previous-sound: Bentuk $1 dipilih sesuai dengan bunyi terakhir sebelumnya.
  stem-changes: $1 juga berubah di bagian dalam, bukan hanya di akhir, jadi hafalkan bentuknya satu per satu.
  contraction: Jika $1 bertemu dengan $2, keduanya melebur menjadi satu kata.
  polite-you: $1 dipakai untuk menyapa dengan hormat, misalnya kepada orang yang belum dikenal atau lebih tua.
  polite-ending: $1 menunjukkan kesopanan kepada pendengar tanpa mengubah makna.
  honorific-form: $1 menunjukkan rasa hormat kepada orang yang dibicarakan. Jangan dipakai untuk diri sendiri.
  humble-form: $1 dipakai untuk merendah tentang pihak sendiri, sehingga menghormati orang lain.
  kin-term-as-pronoun: Orang disapa dengan kata yang sesuai dengan usia dan hubungannya, dalam hal ini $1.
  subject-in-verb: Bentuk kata kerja sudah menunjukkan pelakunya, jadi kata ganti subjek hanya ditambahkan sebagai penegas.
  left-unsaid: Orang atau hal yang sudah jelas dari situasi tidak perlu disebut.
  no-verb-be: Di sini tidak perlu kata kerja penghubung. Kedua bagian cukup dijajarkan untuk membentuk pernyataan.
  time-from-context: Kata kerja tidak berubah menurut waktu. Keterangan waktu atau situasi menunjukkan kapan terjadinya.
  impersonal-no-subject: Kalimat ini menggambarkan keadaan tanpa pelaku, jadi tidak bersubjek.
  no-linker-needed: Klausa-klausanya cukup dijajarkan. Kaitannya tampak dari urutan dan maknanya.
  verb-singular-before-subject: Kata kerja yang mendahului subjek tetap tunggal, berapa pun jumlah subjeknya. Hanya gendernya yang disesuaikan.
  number-opposite-gender: Bilangan tiga sampai sepuluh memakai akhiran feminin dengan kata benda maskulin, dan melepasnya dengan kata benda feminin.
  subjunctive-for-future: Setelah $1, peristiwa yang belum terjadi memakai subjungtif, bukan bentuk kini atau mendatang biasa.
  form-of-word: Untuk pemakaian ini, $1 punya bentuk tersendiri, yaitu $2.
  person-ending-on: Di sini akhiran yang menunjukkan siapa orangnya dilekatkan pada $1.
  subject-as-owner: Dalam klausa seperti ini, subjek ditandai seperti pemilik, dan kata kerja diberi akhiran milik yang sesuai.
  neutral-degree-word: Kata sifat yang berdiri sendiri menyiratkan perbandingan. $1 menjadikannya pernyataan biasa dan tidak selalu berarti sangat.
  sums-up-before-verb: $1 merangkum semua orang, benda, atau hal yang disebut sebelumnya, dan letaknya sebelum kata kerja.
  result-reachable: Di antara tindakan dan hasilnya, $1 menyatakan bisa tidaknya hasil itu dicapai.
  word-needed: Pola ini tidak lengkap tanpa $1.
  word-not-needed: Kata-kata yang lain sudah cukup, jadi $1 berlebihan.
  fixed-pair: $1 dan $2 berpasangan. Jika yang satu dipakai, yang lain juga diperlukan.
  fixed-expression: $1 adalah ungkapan tetap. Hafalkan secara utuh, tanpa mengubah kata atau urutannya.
  verb-takes-preposition: $1 dihubungkan dengan pelengkapnya oleh $2. Hafalkan keduanya sekaligus.
  verb-takes-direct-object: $1 langsung dirangkai dengan objeknya, tanpa kata penghubung.
  word-for-this-sense: Untuk makna ini, pakai $1. Kata $2 memang mirip, tetapi dipakai dalam situasi lain.
  form-needed: Pola ini memerlukan bentuk yang disebut $1.
  form-matches-speaker: Kata ini bergantung pada siapa yang berbicara, misalnya laki-laki atau perempuan.
  form-matches-listener: Bentuknya harus sesuai dengan lawan bicara, yaitu jenis kelamin, jumlah, dan tingkat keakrabannya.
  negation-with: $1 membuat kalimat seperti ini menjadi negatif.
  negation-around-verb: Bentuk negatif terdiri atas dua bagian, yaitu $1 sebelum kata kerja dan $2 sesudahnya.
  question-with: Tambahan $1 mengubah pernyataan menjadi pertanyaan yang dijawab dengan ya atau tidak.
  question-by-intonation: Urutan kata dalam pertanyaan bisa sama dengan pernyataan. Bedanya hanya pada intonasi atau tanda tanya.
  question-by-alternatives: Bertanyalah dengan menyebut bentuk positif dan negatif sekaligus, seperti $1.
  have-with: $1 menyatakan kepemilikan. Pemiliknya menjadi subjek dan bendanya menjadi objek.
  have-as-existence: Untuk menyatakan punya, katakan bahwa benda itu ada pada pemiliknya, dengan $1.
  existence-with: $1 menyatakan bahwa sesuatu ada atau berada di suatu tempat.
  absence-with: $1 menyatakan bahwa sesuatu tidak ada atau tidak dimiliki.
  like-with: Dengan $1, orang yang menyukai menjadi subjek dan yang disukai menjadi objek.
  liked-thing-is-subject: Dengan $1, subjeknya adalah hal yang disukai atau diinginkan, bukan orang yang merasakannya.
  want-with: $1 menyatakan apa yang ingin dimiliki atau dilakukan seseorang.
  command-form: Untuk menyuruh seseorang, pakai bentuk perintah. Orang yang disuruh tidak perlu disebut.
  negative-command-with: Untuk melarang seseorang, pakai $1.
  suggestion-with: $1 menyatakan ajakan untuk melakukan sesuatu bersama.
  ability-with: $1 menyatakan bahwa seseorang mampu melakukan sesuatu.
  skill-or-possibility: $1 dipakai untuk keterampilan yang dipelajari, dan $2 untuk hal yang dimungkinkan oleh keadaan.
  past-with: $1 menunjukkan bahwa tindakan sudah terjadi.
  past-negation-with: Untuk menyatakan bahwa sesuatu tidak terjadi pada masa lalu, pakai $1.
  future-with: $1 menunjukkan bahwa tindakan baru akan terjadi.
  plan-with: $1 menyatakan tindakan yang diniatkan seseorang.
  progressive-with: $1 menunjukkan bahwa tindakan sedang berlangsung pada waktu yang dibicarakan.
  simple-form-for-progress: Bentuk kata kerja biasa juga dipakai untuk tindakan yang sedang berlangsung. Keterangan waktu bisa memperjelasnya.
  adverb-with: $1 mengubah kata sifat menjadi keterangan cara.
  comparative-with: $1 menunjukkan bahwa yang satu melebihi yang lain dalam suatu sifat.
  than-with: $1 menandai hal yang menjadi pembanding.
  superlative-with: $1 menunjuk yang paling tinggi tingkatnya dalam suatu sifat.
  equality-with: $1 menyatakan bahwa dua orang atau benda setara dalam suatu sifat.
  necessity-with: $1 menyatakan bahwa sesuatu harus dilakukan.
  advice-with: $1 menyatakan tindakan sebagai saran, bukan kewajiban.
  reason-with: $1 menandai alasan. Bagian lainnya menyebut hal yang dijelaskan oleh alasan itu.
  contrast-with: $1 menghubungkan dua gagasan jika yang kedua berlawanan dengan apa yang tersirat dari yang pertama.
  consequence-with: $1 menghubungkan suatu fakta dengan akibatnya.
  request-with: $1 mengubah perintah menjadi permintaan yang sopan.
  experience-with: $1 menyatakan pernah tidaknya sesuatu terjadi dalam hidup seseorang.
  already-with: $1 menyatakan bahwa sesuatu sudah terjadi, mungkin lebih cepat daripada dugaan.
  still-with: $1 menyatakan bahwa suatu keadaan masih berlanjut tanpa perubahan.
  not-yet-with: $1 dipakai jika sesuatu belum terjadi, tetapi masih diperkirakan akan terjadi.
  that-clause-with: $1 menjadikan seluruh pernyataan sebagai isi ucapan, pikiran, atau pengetahuan seseorang.
  when-with: $1 menjadikan satu peristiwa sebagai waktu terjadinya peristiwa lain.
  relative-with: $1 mengaitkan klausa penjelas dengan kata benda dan memperjelas mana yang dimaksud.
  relative-word-form: Kata ganti penghubung disesuaikan dengan kata benda yang dijelaskan, tetapi kasusnya mengikuti fungsinya dalam klausanya sendiri.
  relative-by-verb-form: Dengan bentuk kata kerja $1, seluruh klausa bisa menjelaskan kata benda tanpa kata ganti penghubung.
  relative-correlative: $1 membuka klausa penjelas, dan $2 merujuk kembali padanya di induk kalimat.
  condition-with: $1 menandai syarat yang memang mungkin terpenuhi. Klausa lainnya menyebut akibatnya.
  unless-with: $1 menandai satu-satunya keadaan yang membuat pernyataan utama tidak berlaku.
  as-long-as-with: $1 menyatakan bahwa satu hal berlaku selama hal lain juga berlaku.
  background-and-event: $1 menunjukkan apa yang sedang berlangsung, dan $2 menunjukkan peristiwa yang terjadi saat itu.
  before-with: $1 menandai tindakan yang terjadi belakangan. Peristiwa utama terjadi sebelumnya.
  after-with: $1 menandai tindakan yang selesai lebih dulu. Peristiwa utama terjadi sesudahnya.
  purpose-with: $1 menandai maksud suatu tindakan, yaitu tujuan yang ingin dicapai.
  purpose-for-other-with: $1 menandai tujuan yang punya subjek sendiri. Seseorang bertindak supaya hal lain bisa terjadi.
  reported-tense-shifts: Saat ucapan yang lalu dilaporkan, kata kerjanya mundur satu langkah ke masa lampau.
  reported-tense-stays: Ucapan yang dilaporkan tetap memakai kala yang semula dipakai pembicaranya.
  indirect-question-with: $1 menandai pertanyaan yang berada di dalam kalimat lain.
  indirect-question-order: Pertanyaan di dalam kalimat lain disusun seperti anak kalimat biasa, bukan seperti pertanyaan langsung.
  ask-someone-with: $1 menandai tindakan yang diminta dari orang lain atau diperintahkan kepadanya.
  duration-with: $1 menandai lamanya sesuatu berlangsung.
  since-with: $1 menghitung waktu dari awal mula sesuatu sampai sekarang.
  past-habit-with: $1 menyatakan kebiasaan pada masa lalu, yang mungkin sudah tidak dilakukan lagi.
  start-stop-with: $1 dirangkai dengan suatu tindakan untuk menyatakan bahwa tindakan itu dimulai, berlanjut, atau berhenti.
  become-with: $1 menunjukkan perubahan ke keadaan baru.
  passive-with: Dengan $1, kalimat berpusat pada apa yang dialami orang atau benda. Pelakunya boleh tidak disebut.
  agent-with: $1 menandai pelaku jika kalimat berpusat pada pihak yang dikenai tindakan.
  people-in-general-with: $1 menyatakan apa yang dilakukan orang pada umumnya, tanpa menyebut siapa pun.
  possibility-with: $1 menyatakan sesuatu sebagai kemungkinan, bukan kepastian.
  deduction-with: $1 menandai kesimpulan yang ditarik pembicara dari bukti.
  seeming-with: $1 menyatakan kesan tanpa memastikannya sebagai fakta.
  too-much-with: $1 menyatakan bahwa sesuatu melebihi kadar yang semestinya.
  enough-with: $1 menyatakan bahwa sesuatu mencapai kadar yang diperlukan.
  although-with: $1 mengakui suatu fakta, tetapi pernyataan utamanya tetap berlaku.
  unreal-condition-with: $1 menandai syarat yang hanya diandaikan, bukan keadaan sebenarnya.
  unreal-result-with: $1 menunjukkan apa yang akan terjadi seandainya keadaannya berbeda.
  past-form-for-unreal: Bentuk lampau di sini menandai hal yang tidak nyata, bukan waktu lampau.
  wish-with: $1 mengungkapkan angan-angan agar keadaan berbeda dari kenyataannya.
  unreal-past-with: $1 mengandaikan masa lalu yang tidak terjadi dan tidak bisa diubah lagi.
  should-have-with: $1 menyatakan apa yang semestinya dilakukan, dan menyiratkan bahwa kenyataannya lain.
  have-done-with: $1 menunjukkan bahwa subjek mengatur suatu pekerjaan, sedangkan orang lain yang mengerjakannya.
  causative-with: $1 menunjukkan bahwa seseorang atau sesuatu membuat pihak lain bertindak.
  permission-with: $1 menunjukkan bahwa seseorang diperbolehkan melakukan sesuatu.
  degree-result-with: $1 menghubungkan tingginya kadar sesuatu dengan akibatnya.
  the-more-with: $1 menandai satu perubahan, dan $2 menandai perubahan lain yang mengiringinya.
  in-step-with: $1 menunjukkan bahwa satu hal berubah seiring dengan hal lain.
  earlier-past-with: $1 menunjukkan bahwa hal ini sudah terjadi sebelum saat lain pada masa lalu.
  as-soon-as-with: $1 menunjukkan bahwa satu peristiwa langsung menyusul peristiwa lain.
  until-with: $1 menandai batas akhir berlangsungnya sesuatu.
  empty-negative: Dengan $1, kata kerja diberi unsur negatif yang merupakan bagian dari polanya dan tidak menyangkal apa pun.
  not-only-with: $1 menyatakan bahwa hal pertama belum semuanya, dan $2 menambahkan hal berikutnya.
  either-or-with: $1 mengajukan beberapa pilihan, yang salah satunya akan berlaku.
  neither-nor-with: Dengan $1, setiap kemungkinan yang disebut disangkal satu per satu.
  whose-with: $1 menjelaskan orang atau benda melalui sesuatu yang dimilikinya.
  where-clause-with: $1 menjelaskan suatu tempat melalui apa yang terjadi di sana.
  extra-information: Bagian ini hanya keterangan tambahan. Tanpanya pun sudah jelas siapa atau apa yang dimaksud.
  instead-with: $1 menandai hal yang ditinggalkan dan diganti dengan hal lain.
  without-doing-with: $1 menandai tindakan yang tidak dilakukan saat tindakan utama berlangsung.
  preference-with: $1 menimbang dua pilihan dan menunjukkan mana yang lebih disukai.
  hearsay-with: $1 menyampaikan apa yang dikatakan atau diyakini orang, tanpa menjamin kebenarannya.
  demand-takes-form: Hal yang disarankan atau dituntut belum menjadi kenyataan, jadi kata kerjanya memakai bentuk yang disebut $1.
  whereas-with: $1 menyandingkan dua fakta untuk menunjukkan perbedaannya.
  despite-with: $1 menandai hambatan yang tidak mengubah hasil.
  even-if-with: $1 mengandaikan suatu keadaan dan menyatakan bahwa hasilnya akan tetap sama.
  single-out-with: $1 menonjolkan satu bagian kalimat. Inilah yang dimaksud, bukan yang lain.
  lead-up-with: Bagian dengan $1 membuat pendengar menanti, lalu sisa kalimat menyampaikan intinya.
  no-matter-with: $1 membiarkan kadar atau pilihannya terbuka. Hasilnya selalu sama.
  whether-or-not-with: $1 mencakup kedua kemungkinan dan menyatakan bahwa keduanya tidak mengubah hasil.
  mixed-condition: Syaratnya mengandaikan masa lalu yang berbeda, dan akibatnya menggambarkan bagaimana jadinya sekarang.
  past-deduction-with: $1 menyimpulkan apa yang mungkin telah terjadi berdasarkan apa yang diketahui sekarang.
  accompanying-with: $1 menandai tindakan atau keadaan yang mengiringi tindakan utama.
  shared-subject: Klausa pendek ini tidak punya subjek sendiri. Subjeknya sama dengan subjek kata kerja utama.
  action-as-noun-with: $1 memperlakukan tindakan sebagai kata benda, sehingga bisa menjadi subjek atau objek.
  formal-link-with: $1 adalah cara resmi untuk menyebut dasar atau pokok suatu pernyataan.
  tendency-with: $1 menyatakan bahwa sesuatu sering terjadi, meskipun belum tentu selalu.
  partial-denial-with: $1 hanya menyangkal sebagian pernyataan atau salah satu tafsirannya. Selebihnya bisa saja benar.
  provided-with: $1 menetapkan syarat. Kesepakatan hanya berlaku jika syarat itu dipenuhi.
  in-case-with: $1 menandai hal yang mungkin terjadi dan perlu diantisipasi.
  otherwise-with: $1 mengantarkan apa yang akan terjadi jika hal yang baru disebut tidak dilakukan.
  only-after-with: $1 menegaskan bahwa sesuatu baru terjadi pada saat itu, bukan sebelumnya.
  as-if-with: $1 membandingkan suatu keadaan dengan keadaan yang hanya dibayangkan.
  just-as-with: $1 menarik persamaan. Apa yang berlaku pada satu hal juga berlaku pada hal lainnya.
  let-alone-with: $1 menghubungkan dua hal. Jika yang satu saja diragukan, yang lain lebih mustahil lagi.
  far-from-with: $1 menolak suatu gambaran dan menyiratkan bahwa kebalikannya lebih tepat.
  not-so-much-with: $1 menimbang dua gambaran, lalu mengesampingkan yang satu demi yang lebih tepat.
  double-negative: Di sini dua unsur negatif saling meniadakan, sehingga maknanya positif dengan nada hati-hati atau tajam.
  understatement-with: $1 menyampaikannya dengan datar dan membiarkan pendengar menangkap maksud yang jauh lebih tajam.
  rhetorical-question: Pertanyaan ini tidak meminta jawaban. Maksudnya menegaskan bahwa jawabannya sudah jelas.
  parallel-halves: Kedua bagian disusun dengan cara yang sama, sehingga kata-kata yang berbeda tampak menonjol.
  formal-duty-with: Dalam teks resmi, $1 menetapkan kewajiban seseorang.
  formal-right-with: Dalam teks resmi, $1 menyatakan hak seseorang.
  remote-condition-with: $1 secara resmi menyebut keadaan yang kecil kemungkinannya, tetapi bisa terjadi.
  extent-with: $1 menyatakan seberapa jauh sesuatu berlaku, bukan berlaku tidaknya.
  deny-inference-with: $1 menerima suatu fakta, tetapi menolak kesimpulan yang mungkin ditarik darinya.
  soften-with: $1 memperhalus pernyataan dan memberi ruang bagi pendapat lawan bicara.
  tactful-refusal-with: $1 menyampaikan penolakan sebagai hal yang disayangkan atau akibat keadaan, bukan keengganan.
  literary-form: $1 termasuk ragam resmi atau sastra. Percakapan sehari-hari memakai bentuk yang lebih sederhana.
  foreshadow-with: $1 memandang dari suatu saat pada masa lalu ke hal yang baru kelak terjadi.
  nested-clauses: Satu klausa berada di dalam klausa lain. Masing-masing punya urutan sendiri dan menjadi satu unsur dalam klausa yang lebih besar.
  were-it-not-with: $1 mengandaikan tidak adanya sesuatu untuk menunjukkan bahwa hal itulah yang menentukan.
  on-the-verge-with: $1 menunjuk saat tepat sebelum sesuatu terjadi.
  nearly-with: $1 menyatakan bahwa sesuatu nyaris terjadi, tetapi tidak jadi.
  repeat-left-out: Kata yang hanya akan terulang dihilangkan. Pendengar melengkapinya dari bagian yang lain.
  stand-in-word: $1 menggantikan kata-kata yang sudah disebut, sehingga tidak perlu diulang.
  former-latter-with: $1 merujuk pada hal pertama dari dua yang disebut, dan $2 pada hal kedua.
  respectively-with: $1 memasangkan dua daftar secara berurutan, yang pertama dengan yang pertama dan yang kedua dengan yang kedua.
  concede-return-with: $1 mengakui suatu hal, lalu $2 kembali ke apa yang sebenarnya ingin disampaikan.
  all-the-more-with: $1 menyatakan bahwa alasan tertentu membuat sesuatu lebih kuat lagi daripada biasanya.
  verb-partner-position: "Awalan atau kata yang menyatu dengan kata kerja biasanya berada tepat di depannya. Jika ada ingkaran, kata yang ditekankan, atau perintah, letaknya pindah ke belakang."
  verb-marks-definite-object: "Kata kerja punya dua kelompok akhiran: satu untuk objek yang sudah tertentu, satu lagi untuk objek lain atau jika tanpa objek."
  verb-after-clitics: "Kata-kata pendek tak bertekanan lebih dulu menempati posisi tetapnya, lalu kata kerja menyusul."
