labels:
  DEFINITE: tentu
  INDEFINITE: tak tentu
  SINGULAR: tunggal
  PLURAL: jamak
  DUAL: bentuk duaan
  MASCULINE: maskulin
  FEMININE: feminin
  NEUTER: neutral
  COMMON_GENDER: gender umum
  ANIMATE: bernyawa
  INANIMATE: tidak bernyawa
  NOUN_CLASS: kelas kata nama
  CLASSIFIER: penjodoh bilangan
  FIRST_PERSON: orang pertama
  SECOND_PERSON: orang kedua
  THIRD_PERSON: orang ketiga
  INCLUSIVE: termasuk pendengar
  EXCLUSIVE: tidak termasuk pendengar
  SUBJECT: subjek
  OBJECT: objek
  TOPIC: topik
  FOCUS: fokus
  EMPHASIS: penegasan
  CONTRAST: pertentangan
  NOMINATIVE: nominatif
  ACCUSATIVE: akusatif
  GENITIVE: genitif
  DATIVE: datif
  INSTRUMENTAL: instrumental
  LOCATIVE: lokatif
  PREPOSITIONAL: preposisional
  ABLATIVE: ablatif
  VOCATIVE: bentuk panggilan
  PARTITIVE: partitif
  ERGATIVE: bentuk pelaku
  OBLIQUE: oblik
  COMITATIVE: bersama
  ABESSIVE: tanpa
  INESSIVE: di dalam
  ELATIVE: dari dalam
  ILLATIVE: ke dalam
  ADESSIVE: di, pada
  ALLATIVE: ke, ke arah
  SUPERESSIVE: di atas
  SUBLATIVE: ke atas
  DELATIVE: dari atas, tentang
  ESSIVE: sebagai
  TRANSLATIVE: menjadi
  TERMINATIVE: hingga
  POSSESSIVE: milik
  CONSTRUCT: bentuk nama terangkai
  EZAFE: vokal penghubung
  PRESENT: kala kini
  PAST: kala lampau
  FUTURE: kala depan
  PERFECT: perfek
  PAST_PERFECT: lampau terdahulu
  IMPERFECT: lampau berterusan
  AORIST: lampau mudah
  PROGRESSIVE: sedang berlaku
  HABITUAL: kebiasaan
  PERFECTIVE: selesai
  IMPERFECTIVE: berterusan atau berulang
  EXPERIENTIAL: pengalaman lalu
  RESULTATIVE: hasil
  DURATIVE: keadaan berterusan
  CHANGE_OF_STATE: keadaan baharu
  DIRECTIONAL: arah
  INDICATIVE: indikatif
  SUBJUNCTIVE: subjunktif
  CONDITIONAL: bersyarat
  IMPERATIVE: perintah
  JUSSIVE: jusif
  OPTATIVE: harapan
  VOLITIONAL: niat
  NECESSITATIVE: keperluan
  POTENTIAL: keupayaan
  EVIDENTIAL: laporan atau kesimpulan
  PRESUMPTIVE: andaian
  INFINITIVE: infinitif
  SUPINE: supin
  STEM: kata dasar
  PARTICIPLE: partisipel
  GERUND: gerund
  CONVERB: bentuk kerja penghubung
  VERBAL_NOUN: nama perbuatan
  ATTRIBUTIVE: bentuk penerang
  ADVERBIAL: bentuk adverba
  PASSIVE: pasif
  CAUSATIVE: menyebabkan atau membiarkan
  REFLEXIVE: diri sendiri
  RECIPROCAL: saling
  APPLICATIVE: untuk orang lain
  ACTOR_VOICE: fokus pelaku
  OBJECT_VOICE: fokus objek
  LOCATIVE_VOICE: fokus sasaran
  COMPARATIVE: lebih
  SUPERLATIVE: paling
  FAMILIAR: akrab
  POLITE: sopan
  HONORIFIC: hormat
  HUMBLE: merendah diri
  SOFTENER: kata pelembut
  QUESTION: pertanyaan
  RELATIVE: kata relatif
  LINKER: kata penghubung
  QUOTATIVE: penanda petikan
  NOMINALIZER: pembenda
  NEGATIVE: nafi
  AUXILIARY: kata bantu
  COPULA: kata pemeri
  PLACEHOLDER: pengisi tempat
  IMPERSONAL: tanpa pelaku
  PARTICLE: partikel
  PART: bahagian lain
notes:
  subject-first: Subjek biasanya memulakan klausa, supaya pendengar terus tahu siapa atau apa yang dimaksudkan.
  subject-before-verb: "Subjek mendahului kata kerja: siapa atau apa dahulu, kemudian perbuatannya."
  subject-after-verb-second: Apabila unsur lain memulakan ayat, kata kerja kekal di tempat kedua dan subjek berpindah ke belakangnya.
  subject-after-verb: Kata kerja disebut dahulu, diikuti subjek yang menyatakan siapa atau apa yang dimaksudkan.
  subject-after-verb-in-question: Dalam soalan, subjek berpindah ke belakang kata kerja, atau ke belakang kata bantu jika ada.
  subject-before-complement: Sebut orang atau bendanya dahulu, kemudian terangkan apa atau bagaimana keadaannya.
  subject-after-complement: Penerangan hadir dahulu, diikuti orang atau benda yang diterangkan.
  new-subject-last: Subjek yang baharu bagi pendengar diletakkan di akhir.
  existing-thing-after-verb: Untuk menyatakan adanya sesuatu, mulakan dengan kata kerja, kemudian sebut bendanya.
  placeholder-subject: $1 mengisi tempat subjek di sebelah kata kerja, tetapi tidak merujuk kepada apa-apa.
  verb-after-subject: "Kata kerja mengikuti subjek: sebut siapa atau apa, kemudian perbuatan atau keadaannya."
  verb-second: Dalam klausa utama, kata kerja berada di tempat kedua, tidak kira frasa mana yang hadir dahulu.
  verb-last: Kata kerja menutup klausa. Siapa, apa, di mana dan bila semuanya hadir sebelumnya.
  verb-last-after: Selepas $1, kata kerja diletakkan di akhir klausa.
  verb-last-in-subclause: Dalam klausa yang bergantung pada klausa lain, kata kerja terletak di akhir.
  verb-first: "Kata kerja biasanya memulakan klausa: kejadian dahulu, kemudian siapa yang terlibat."
  verb-first-no-subject: Subjek tidak disebut di sini, jadi klausa boleh terus bermula dengan kata kerja.
  verb-first-after-clause: Klausa pembuka mengisi tempat pertama, jadi kata kerja utama hadir terus selepasnya.
  verb-first-in-question: Kata kerja di awal ayat menandakan soalan yang boleh dijawab dengan ya atau tidak.
  verb-first-in-command: Arahan bermula dengan kata kerja, supaya pendengar terus tahu apa yang perlu dibuat.
  verb-after-question-word: Frasa tanya hadir dahulu, dan terus diikuti kata kerja.
  verb-after-opener: Frasa pembuka menjadi titik mula, diikuti kata kerja yang menyatakan apa yang berlaku.
  verb-after-linker: Kata hubung memulakan klausa, diikuti kata kerja seperti dalam ayat penyata biasa.
  verb-before-object: Kata kerja hadir dahulu, kemudian perkataan yang melengkapkan maknanya.
  verb-after-object: Perkataan yang melengkapkan makna kata kerja hadir dahulu, diikuti kata kerja itu.
  verb-before-clause: Kata kerja hadir dahulu, diikuti klausa yang melengkapkan maksudnya.
  verb-before-new-subject: Apabila ayat memperkenalkan orang atau benda baharu, kata kerja disebut dahulu.
  verb-before-subject-after: Apabila klausa bermula dengan $1, kata kerja berpindah ke hadapan subjek.
  verb-first-in-condition: Kata kerja di awal menandakan klausa ini sebagai syarat, tanpa memerlukan kata hubung.
  verb-after-experiencer: Orang yang merasa, memerlukan atau memiliki sesuatu disebut dahulu, kemudian kata kerja.
  second-verb-last: Hanya bahagian pertama kata kerja hadir awal. Selebihnya terletak di akhir klausa.
  second-verb-follows: Kata kerja pertama hadir dahulu, diikuti bahagian yang melengkapkan maknanya.
  helper-before-verb: Kata bantu hadir sebelum kata kerja yang menyatakan perbuatan.
  helper-after-verb: Perbuatan disebut dahulu. Kata bantu menyusul dan menambah makna masa, keupayaan, keperluan atau sikap.
  main-verb-before-helper: Kata kerja yang menyatakan perbuatan hadir sebelum kata bantu.
  verbs-together: Bahagian-bahagian kata kerja terletak bersebelahan dan berfungsi sebagai satu unit.
  verbs-in-time-order: "Kata kerja yang berderet mengikut urutan kejadian: yang berlaku dahulu disebut dahulu."
  result-after-verb: Perbuatan hadir dahulu, diikuti perkataan yang menyatakan hasil atau arahnya.
  object-after-verb: "Objek mengikuti kata kerja: perbuatan dahulu, kemudian orang atau benda yang dikenainya."
  object-before-verb: "Objek mendahului kata kerja: orang atau benda yang dikenai dahulu, kemudian perbuatannya."
  object-between-verbs: Dua bahagian kata kerja mengapit objek di tengah-tengah.
  object-after-subject: Pelaku biasanya disebut sebelum orang atau benda yang dikenai perbuatan.
  object-after-receiver: Sebut penerima dahulu, kemudian apa yang diterimanya.
  object-before-receiver: Sebut benda yang diberikan dahulu, kemudian penerimanya.
  object-before-verb-with: $1 membawa objek ke hadapan kata kerja, yang kemudian menyatakan apa yang dilakukan terhadapnya.
  receiver-before-object: Penerima disebut sebelum sesuatu yang diberikan, ditunjukkan atau diberitahukan.
  receiver-after-object: Sebut bendanya dahulu, kemudian orang yang menerimanya.
  receiver-after-verb: Orang yang menjadi sasaran perbuatan disebut selepas kata kerja.
  receiver-before-verb: Orang yang menjadi sasaran perbuatan disebut sebelum kata kerja.
  pronoun-before-verb: Kata ganti nama pendek yang tidak ditekankan hadir sebelum kata kerja, walaupun kata nama hadir selepasnya.
  pronoun-attached-after-verb: Dengan bentuk ini, kata ganti nama pendek mengikuti kata kerja dan bersandar padanya.
  pronoun-early: Kata ganti nama pendek merujuk kepada sesuatu yang sudah diketahui, jadi hadir awal, sebelum butiran baharu.
  clitic-second: Kata pendek yang tidak ditekankan tidak boleh memulakan klausa. Tempatnya selepas kata atau frasa pertama.
  clitic-cluster: Kata pendek yang tidak ditekankan bersandar pada kata sebelumnya dan tersusun dalam urutan tetap.
  complement-after-verb: Penerangan tentang siapa, apa atau bagaimana sesuatu itu hadir selepas kata kerja.
  complement-before-verb: Penerangan tentang siapa, apa atau bagaimana sesuatu itu hadir sebelum kata kerja.
  complement-after-subject: Penerangan hadir selepas orang atau benda yang diterangkan.
  complement-first: Penerangan memulakan klausa, sebagai perkara utama yang hendak disampaikan.
  complement-after-object: Sebut objek dahulu, kemudian keadaan, perubahan atau gelarannya.
  topic-first: Ayat menyebut topiknya dahulu, kemudian menyatakan sesuatu tentangnya.
  topic-before-comment: Topik hadir sebelum ulasannya, walaupun ada perkataan lain yang memberikan latar dahulu.
  subject-after-topic: Topik menetapkan rangka, kemudian subjek menyebut siapa atau apa yang penting di dalamnya.
  focus-before-verb: Tempat betul-betul sebelum kata kerja diisi maklumat baharu atau yang paling penting.
  verb-after-focus: Kata kerja hadir terus selepas perkataan yang mendapat tekanan utama.
  focus-last: Perkara yang sudah diketahui hadir awal, dan bahagian yang baharu atau penting diletakkan di akhir.
  emphasis-first: Frasa dibawa ke hadapan untuk ditegaskan atau dipertentangkan dengan yang lain.
  experiencer-first: Orang yang merasa, memerlukan atau memiliki sesuatu disebut dahulu, walaupun bukan subjek ayat.
  experiencer-before-verb: Orang yang terlibat disebut sebelum perkataan yang menyatakan perasaan, keperluan atau miliknya.
  experiencer-after-verb: Perasaan, keperluan atau keadaan disebut dahulu, kemudian orang yang terlibat.
  thing-after-experiencer: Orangnya disebut dahulu, diikuti apa yang dimiliki, disukai atau diperlukannya.
  doer-after-verb: Pelaku hadir selepas kata kerja, walaupun ayat itu tentang perkara lain.
  doer-before-verb: Pelaku hadir sebelum kata kerja, walaupun bukan subjek ayat.
  time-first: Frasa masa boleh memulakan klausa, sebagai latar bagi semua yang menyusul.
  time-before-verb: Nyatakan masa dahulu, kemudian kejadian atau keadaannya.
  time-after-verb: Masa disebut selepas kata kerja, kecuali jika dibawa ke hadapan sebagai latar.
  time-after-subject: Masa disebut awal, terus selepas orang atau benda yang diperkatakan.
  time-before-place: Jika kedua-duanya disebut, masa biasanya hadir sebelum tempat.
  frequency-before-verb: Kata pendek yang menyatakan kekerapan, atau sudah atau belum, hadir sebelum kata kerja utama.
  frequency-after-verb: Kata pendek yang menyatakan kekerapan, atau sudah atau belum, mengikuti kata kerja yang menunjukkan kala.
  duration-after-verb: Berapa lama atau berapa kali sesuatu berlaku disebut selepas kata kerja.
  place-first: Tempat boleh memulakan klausa, sebagai latar bagi apa yang ada atau berlaku di situ.
  place-after-verb: "Kata kerja hadir dahulu, diikuti tempat: di mana, ke mana atau dari mana."
  place-before-verb: Di mana, ke mana atau dari mana dinyatakan sebelum kata kerja.
  place-before-time: "Tempat biasanya mendahului masa: di mana dahulu, kemudian bila."
  place-after-subject: Sebut orang atau bendanya dahulu, kemudian tempatnya.
  destination-after-verb: Tempat yang dituju hadir selepas kata kerja, sebagai hasil perbuatan itu.
  manner-after-verb: Sebut perbuatan dahulu, kemudian bagaimana, mengapa, berapa banyak atau dengan siapa.
  manner-before-verb: Bagaimana, mengapa, berapa banyak atau dengan siapa dinyatakan sebelum kata kerja.
  manner-after-object: Kata kerja dan objeknya tidak dipisahkan, dan keterangan hadir selepasnya.
  manner-after-subject: Apabila kata kerja digugurkan, keterangan cara hadir terus selepas subjek.
  manner-first: Sebab atau keadaan boleh memulakan klausa, sebagai latar bagi apa yang menyusul.
  detail-before-description: Perkataan yang mengukur atau mengehadkan sesuatu penerangan hadir sebelumnya.
  detail-after-description: Berikan penerangan dahulu, kemudian perkataan yang mengukur atau mengehadkannya.
  detail-between-verbs: Butiran perbuatan diapit oleh dua bahagian kata kerja.
  coverb-before-verb: Frasa dengan $1 memberikan latar, jadi hadir sebelum perbuatan atau penerangan utama.
  standard-before-adjective: Sebut bandingannya dahulu, kemudian sifat yang dibandingkan.
  standard-after-adjective: Sebut sifatnya dahulu, kemudian bandingannya.
  comparison-first: Apabila dua perkara berubah serentak, setiap bahagian bermula dengan perkataan yang bermaksud lebih atau kurang.
  long-phrase-last: Frasa panjang atau tambahan boleh diletakkan di akhir, supaya inti ayat tidak terpisah.
  question-word-first: Kata tanya memulakan klausa, supaya pendengar terus tahu apa yang ditanya.
  question-word-in-place: Kata tanya tidak berpindah ke hadapan. Tempatnya sama dengan tempat jawapannya.
  question-word-before-verb: Kata tanya terletak betul-betul sebelum kata kerja, iaitu tempat tekanan utama.
  question-particle-first: $1 memulakan klausa dan menjadikannya soalan.
  question-particle-last: $1 di akhir menandakan soalan. Susunan perkataan lain tidak berubah.
  question-particle-after-focus: $1 membentuk soalan dan hadir terus selepas perkataan yang ditanyakan.
  negation-before-verb: Kata nafi hadir sebelum kata kerja yang dinafikan.
  negation-after-verb: Kata nafi hadir selepas kata kerja yang menunjukkan kala.
  negation-before-verb-in-subclause: Dalam klausa yang bergantung pada klausa lain, kata nafi mendahului kata kerja.
  negation-before-denied: Kata nafi terletak betul-betul sebelum bahagian yang dinafikan.
  negation-after-denied: Sebut benda atau sifatnya dahulu, kemudian nafikan dengan kata nafi.
  negation-first: Kata nafi memulakan klausa dan menafikan apa yang menyusul.
  negation-last: Kata nafi hadir di akhir dan menafikan apa yang disebut sebelumnya.
  verb-after-negation: Kata nafi hadir dahulu, diikuti kata kerja yang dinafikan.
  adverb-before-verb: Kata pendek yang mengehadkan atau memberi nada pada pernyataan hadir sebelum perbuatan atau penerangan.
  adverb-after-verb: Kata pendek yang mengehadkan atau memberi nada pada pernyataan mengikuti kata kerja utama ayat.
  comment-first: Perkataan yang menyatakan pandangan penutur tentang seluruh pernyataan boleh diletakkan di hadapannya.
  particle-first: $1 memulakan klausa dan menandakan jenis maksud yang akan disampaikan.
  particle-second: $1 tidak boleh memulakan klausa. Tempatnya selepas kata atau frasa pertama.
  particle-last: $1 hadir di akhir dan memberi nada pada semua yang disebut sebelumnya.
  particle-before-focus: $1 terletak betul-betul sebelum perkataan yang ditegaskannya. Jika dialihkan, maknanya berubah.
  particle-after-focus: $1 terletak betul-betul selepas perkataan yang ditegaskannya. Jika dialihkan, maknanya berubah.
  marker-before-verb: $1 hadir sebelum kata kerja untuk menunjukkan masa atau tahap sesuatu perbuatan.
  marker-after-verb: $1 mengikuti kata kerja untuk menunjukkan sama ada perbuatan itu sudah, sedang atau akan berlaku.
  response-first: Sapaan, reaksi atau jawapan pendek hadir dahulu, di luar ayat yang menyusul.
  address-first: Menyebut nama pendengar dahulu dapat menarik perhatiannya. Nama itu berada di luar ayat.
  address-last: Nama pendengar boleh ditambah di akhir, setelah maksud ayat lengkap.
  courtesy-before-verb: Kata sopan hadir sebelum kata kerja dan melembutkan permintaan dari awal.
  courtesy-last: Kata sopan di akhir menjadikan seluruh ayat lebih santun.
  tag-last: Soalan pendek di akhir ayat mengajak pendengar bersetuju.
  aside-after-phrase: Sisipan hadir selepas perkataan yang diulasnya. Tanpa sisipan itu pun, ayat sudah lengkap.
  fragment-alone: Jawapan pendek atau seruan tidak memerlukan ayat penuh. Selebihnya difahami daripada situasi.
  linker-first: Kata hubung memulakan klausa dan menunjukkan kaitannya dengan bahagian lain.
  linker-last: Kata hubung menutup klausa dan mengaitkan seluruh klausa itu dengan bahagian lain ayat.
  linker-between-clauses: Perkataan ini terletak di antara dua pernyataan setara dan menghubungkannya. Susunan masing-masing tidak berubah.
  linker-opens-sentence: Kata hubung di awal ayat mengaitkan pernyataan ini dengan apa yang disebut sebelumnya.
  linker-after-subject: Kata hubung ini terletak di dalam klausa, selepas orang atau benda yang diperkatakan.
  linker-after-verb: Kata hubung ini mengikuti kata kerja dan tidak memulakan klausa.
  linker-before-verb: Kata hubung ini hadir sebelum perbuatan atau penerangan yang diperkenalkannya.
  linker-takes-first-place: $1 mengisi tempat pertama dalam klausa, jadi kata kerja hadir terus selepasnya.
  correlative-opens-main: $1 menyambung klausa sebelumnya dan memperkenalkan kesudahannya.
  relative-word-first: Perkataan yang merujuk kembali kepada kata nama memulakan klausa penerang, apa jua tugasnya di situ.
  opener-first: $1 memulakan klausa, apa jua tugasnya di situ, bersama perkataan yang terikat dengannya.
  relative-after-noun: Sebut orang atau bendanya dahulu. Klausa yang menerangkannya menyusul.
  relative-before-noun: Seluruh klausa penerang hadir dahulu, diikuti kata nama yang diterangkan.
  clause-before-main: Klausa yang memberikan latar hadir dahulu dan membawa kepada isi utama.
  clause-after-main: Isi utama hadir dahulu, diikuti klausa ini yang menjelaskan atau melengkapkannya.
  content-before-verb: Apa yang dikatakan, difikirkan atau dikehendaki hadir dahulu, diikuti kata kerja yang melaporkannya.
  content-after-verb: Apa yang dikatakan, difikirkan atau dikehendaki hadir selepas kata kerja yang memperkenalkannya.
  quotative-after-quote: $1 menutup kata-kata atau fikiran yang dilaporkan, seperti tanda petik yang diucapkan.
  converb-before-main: Kata kerja ini menutup klausa dalam bentuk penghubung, tanda bahawa perbuatan utama akan menyusul.
  infinitive-last: Infinitif menutup kelompoknya, selepas semua perkataan yang terikat dengannya.
  infinitive-first: Bentuk kata kerja ini tidak memerlukan subjek sendiri. Tempatnya di awal kelompok, diikuti butirannya.
  reporting-verb-after-quote: Selepas petikan, kata kerja ujaran hadir sebelum penuturnya.
  subject-after-particle: $1 tidak boleh terus diikuti kata kerja. Subjek hadir dahulu, sebagai kata nama atau kata ganti nama yang dilekatkan.
  verb-after-clitics: Kata pendek yang tidak ditekankan mengisi tempat tetapnya dahulu, diikuti kata kerja.
  adjective-before-noun: Kata penerang hadir sebelum kata namanya.
  adjective-after-noun: Kata nama hadir dahulu, diikuti perkataan yang menerangkannya.
  word-before-noun: $1 hadir sebelum kata nama yang berkaitan dengannya.
  word-after-noun: $1 hadir selepas kata nama yang berkaitan dengannya.
  word-before-word: Apabila digunakan bersama, $1 hadir sebelum $2.
  owner-before-thing: Pemilik disebut dahulu, kemudian miliknya.
  owner-after-thing: Bendanya disebut dahulu, kemudian pemiliknya.
  definite-known: $1 menunjukkan bahawa pendengar tahu orang atau benda mana yang dimaksudkan.
  indefinite-new: $1 memperkenalkan orang atau benda yang belum diketahui pendengar.
  definite-ending: Akhiran, bukan perkataan berasingan, menunjukkan bahawa sesuatu yang tertentu dan sudah diketahui dimaksudkan.
  definite-for-general: Kata nama yang merujuk kepada seluruh jenis atau idea umum menggunakan bentuk tentu.
  definite-repeated: Apabila kata nama berbentuk tentu, kata penerangnya juga ditandai sebagai tentu.
  no-article: Kata nama tidak memerlukan kata sandang apabila menyatakan peranan, bahan atau jenis, bukan benda tertentu.
  partitive-amount: $1 menandakan sebahagian daripada sesuatu yang tidak tentu banyaknya, bukan keseluruhannya.
  article-agrees: Kata sandang berubah bentuk mengikut kata namanya.
  adjective-agrees: Kata penerang berubah bentuk mengikut orang atau benda yang diterangkan.
  adjective-ending-after: Akhiran kata penerang bergantung pada perkataan sebelumnya, di sini $1.
  adjective-is-verb: Kata sifat boleh berfungsi sendiri sebagai kata kerja, jadi tidak memerlukan kata pemeri.
  word-agrees-with: Bentuk $1 ditentukan oleh $2, dan berubah apabila perkataan itu berubah.
  noun-gender: Gender bagi $1 ialah $2, dan perkataan yang menyertainya mesti sepadan.
  noun-class-agrees: Kata nama $1 tergolong dalam suatu kelas, dan perkataan yang merujuk kepadanya menerima penanda kelas itu.
  things-plural-as-singular: Bagi jamak yang merujuk kepada benda, bukan orang, perkataan yang menyertainya kekal tunggal.
  plural-form: Lebih daripada satu dimaksudkan, jadi bentuk jamak digunakan.
  plural-with: $1 menunjukkan bahawa lebih daripada satu dimaksudkan.
  word-never-changes: Dalam penggunaan ini, bentuk $1 tetap dan tidak berubah mengikut perkataan lain.
  doubling: Penggandaan kata boleh menunjukkan kepelbagaian atau ulangan, atau menguatkan atau meringankan maknanya.
  singular-after-number: Angka atau kata bilangan sudah menyatakan banyaknya, jadi kata nama kekal tunggal.
  number-takes-form: Dengan $1, benda yang dikira atau diukur menggunakan bentuk yang disebut $2.
  dual-for-two: Dua orang atau dua benda mempunyai bentuk tersendiri, berbeza daripada jamak.
  classifier-needed: Untuk mengira atau menunjuk sesuatu, tambahkan penjodoh bilangan seperti $1.
  classifier-for-noun: "Setiap jenis benda ada penjodoh bilangannya: $1 digunakan dengan $2."
  preposition-takes-case: Selepas $1, kata nama dan perkataan yang menyertainya menggunakan bentuk yang disebut $2.
  postposition-takes-case: $1 mengikuti kata namanya, dan kata nama itu menggunakan bentuk yang disebut $2.
  verb-takes-case: Orang atau benda yang melengkapkan $1 menggunakan bentuk yang disebut $2. Pelajari kedua-duanya sekali.
  subject-case: Subjek menggunakan bentuk yang disebut $1, yang menunjukkan tugasnya di mana-mana pun letaknya.
  object-case: Orang atau benda yang dikenai perbuatan menggunakan bentuk yang disebut $1.
  receiver-case: Orang yang menerima pemberian, tunjukan atau maklumat menggunakan bentuk yang disebut $1.
  owner-case: Pemilik sesuatu menggunakan bentuk yang disebut $1.
  experiencer-case: Orang yang merasa, memerlukan atau memiliki sesuatu menggunakan bentuk yang disebut $1.
  complement-case: Dengan kata kerja ini, keadaan atau peranan seseorang dinyatakan dalam bentuk yang disebut $1.
  location-case: Untuk menyatakan tempat sesuatu berada atau berlaku, gunakan bentuk yang disebut $1.
  destination-case: Untuk menyatakan tempat yang dituju, gunakan bentuk yang disebut $1.
  source-case: Untuk menyatakan tempat sesuatu bermula atau berasal, gunakan bentuk yang disebut $1.
  means-case: Alat, kenderaan atau teman dalam sesuatu perbuatan dinyatakan dalam bentuk yang disebut $1.
  time-case: Ungkapan masa seperti ini menggunakan bentuk yang disebut $1.
  negation-case: Dalam ayat nafi, sesuatu yang tiada atau dinafikan menggunakan bentuk yang disebut $1.
  address-form: Nama atau gelaran mempunyai bentuk khas apabila orang itu dipanggil atau disapa.
  specific-object-marked: Objek ditandai jika yang tertentu dimaksudkan, dan tidak ditandai jika mana-mana pun boleh.
  animate-object: Objek yang berupa orang atau haiwan ditandai secara berbeza daripada objek yang berupa benda.
  whole-or-partial-object: Bentuk objek menunjukkan sama ada perbuatan meliputi seluruhnya, sebahagiannya sahaja, atau belum selesai.
  ergative-doer: Dengan kata kerja jenis ini, pelaku diberi penanda khas apabila perbuatannya sudah selesai.
  topic-marker: $1 menandakan topik ayat. Selebihnya menyatakan sesuatu tentang topik itu.
  subject-marker: "$1 menandakan subjek: yang bertindak, wujud atau diterangkan."
  object-marker: "$1 menandakan objek: orang atau benda yang dikenai perbuatan."
  receiver-marker: $1 menandakan orang yang menerima sesuatu atau mendapat manfaatnya.
  place-marker: $1 menandakan tempat seseorang atau sesuatu berada.
  action-place-marker: $1 menandakan tempat perbuatan berlaku, bukan sekadar tempat sesuatu berada.
  destination-marker: $1 menandakan tempat yang dituju.
  source-marker: $1 menandakan permulaan atau asal sesuatu.
  time-marker: $1 menandakan masa sesuatu berlaku.
  means-marker: $1 menandakan alat, kenderaan atau kaedah yang digunakan.
  position-noun: $1 menyatakan kedudukan, dan bergabung dengan kata nama untuk menunjukkan tempat yang tepat.
  modifier-linker: $1 menghubungkan penerangan dengan perkataan yang diterangkan.
  possession-with: $1 menghubungkan pemilik dengan miliknya.
  possessive-ending: Akhiran pada benda yang dimiliki menunjukkan siapa pemiliknya.
  possessive-agrees: Kata milik berubah mengikut benda yang dimiliki.
  own-possessive: Apabila pemilik ialah subjek klausa yang sama, gunakan $1.
  ezafe-link: Vokal penghubung pada kata nama mengaitkannya dengan penerangan atau pemilik yang menyusul.
  construct-state: Dua kata nama membentuk rangkaian, benda sebelum pemiliknya. Hanya yang terakhir boleh menerima kata sandang.
  pronoun-in-word: Di sini kata ganti nama bercantum dengan perkataan lain dan tidak berdiri sendiri.
  pronoun-repeats-noun: $1 merujuk kepada orang atau benda yang turut disebut di bahagian lain ayat. Binaan ini menggunakan kedua-duanya.
  reflexive-verb: Untuk makna ini, kata kerja disertai $1, yang merujuk kembali kepada subjek.
  inclusive-we: "Kedua-duanya merujuk kepada pihak penutur: $1 termasuk pendengar, manakala $2 tidak."
  verb-agrees: Kata kerja berubah bentuk mengikut subjeknya.
  verb-agrees-gender: Bentuk kata kerja ini turut menunjukkan gender subjeknya.
  verb-agrees-with-object: Dalam binaan ini, kata kerja mengikut benda yang dikenai perbuatan, bukan pelakunya.
  verb-form-after: Selepas $1, kata kerja menggunakan bentuk yang disebut $2.
  verb-form-before: Sebelum $1, kata kerja menggunakan bentuk yang disebut $2.
  plain-verb-with: Kata kerja yang menyertai $1 kekal dalam bentuk dasar, tanpa tambahan.
  one-verb-changes: Hanya satu kata kerja dalam kelompok menunjukkan orang dan kala. Bentuk yang satu lagi tetap.
  verb-linker: $1 menghubungkan kata kerja dengan perkataan yang dilengkapkannya.
  auxiliary-forms-tense: Kata bantu $1 bergabung dengan kata kerja utama untuk membina bentuk yang disebut $2.
  auxiliary-choice: "Setiap kata kerja ada kata bantunya sendiri untuk kala lampau: $1 menggunakan $2."
  helper-carries-tense: Soalan dan ayat nafi memerlukan kata bantu $1, yang menunjukkan kala bagi pihak kata kerja utama.
  negative-verb: "$1 ialah kata kerja nafi: berfungsi sebagai kata kerja dan menafikan sekali gus."
  negative-in-verb: Unsur nafi sudah ada dalam kata kerja, jadi perkataan berasingan tidak diperlukan.
  negative-concord: $1 tidak dapat menafikan dengan sendirinya. Kata kerja juga mesti dinafikan.
  single-negative: $1 sudah menafikan klausa, jadi kata nafi kedua tidak ditambah.
  split-verb: $1 ialah satu kata kerja dengan dua bahagian yang boleh terpisah dalam ayat.
  light-verb: $1 bergabung dengan perkataan lain menjadi satu kata kerja. Perkataan itulah yang membawa maknanya.
  compound-verb-nuance: Selepas kata kerja lain, $1 hilang makna asalnya dan menunjukkan penyelesaian, arah atau penerima manfaat.
  perfective-for-whole: Bentuk kata kerja ini menggambarkan perbuatan sebagai satu keseluruhan yang selesai.
  imperfective-for-ongoing: Bentuk kata kerja ini menggambarkan perbuatan yang berterusan atau berulang, tanpa melihat kesudahannya.
  perfect-for-result: Bentuk ini merujuk kepada sesuatu yang sudah berlaku dan masih ada kesannya sekarang.
  present-for-habit: Bentuk kata kerja ini menyatakan kebiasaan atau kebenaran umum.
  present-for-future: Kala kini boleh digunakan untuk masa depan jika masanya jelas daripada bahagian lain ayat.
  present-for-continuing: Sesuatu yang bermula dahulu dan masih berterusan dinyatakan dengan kala kini.
  perfect-for-continuing: Sesuatu yang bermula dahulu dan masih berterusan dinyatakan dengan bentuk perfek, bukan kala kini.
  tense-matches-time: Kala kata kerja mesti sesuai dengan masa yang dinyatakan dalam ayat.
  new-situation: $1 menunjukkan bahawa keadaan sudah berubah dan tidak lagi seperti dahulu.
  lasting-state: $1 menunjukkan keadaan yang berterusan selepas perbuatan yang menyebabkannya.
  subjunctive-for-unreal: Kata kerja mempunyai bentuk khas bagi perkara yang dikehendaki, diragui atau dibayangkan, bukan fakta.
  hearsay-form: Bentuk kata kerja ini menunjukkan bahawa penutur mendengar atau menyimpulkannya, bukan melihatnya sendiri.
  linking-verb-form: Bentuk $1 menghubungkan perbuatan ini dengan kata kerja berikutnya, yang menunjukkan kala bagi kedua-duanya.
  motion-verb-kind: Kata kerja pergerakan berbeza mengikut cara bergerak, atau sekali atau berulang kali. Perjalanan ini memerlukan $1.
  actor-voice: Bentuk kata kerja ini menjadikan pelaku sebagai tumpuan ayat.
  object-voice: Bentuk kata kerja ini menjadikan orang atau benda yang dikenai perbuatan sebagai tumpuan ayat.
  transitive-pair: $1 digunakan apabila sesuatu berlaku sendiri, dan $2 apabila ada yang menyebabkannya.
  be-for-identity: $1 menghubungkan orang atau benda dengan identitinya.
  be-for-state: $1 menyatakan keadaan atau tempat seseorang atau sesuatu, bukan identitinya.
  animate-or-thing: Gunakan $1 untuk makhluk bernyawa dan $2 untuk benda.
  vowel-harmony: Vokal pada akhiran atau partikel berubah mengikut vokal sebelumnya.
  form-by-next-sound: Bentuk $1 dipilih mengikut bunyi pertama perkataan berikutnya.
  form-by-previous-sound: Bentuk $1 dipilih mengikut bunyi terakhir sebelumnya.
  stem-changes: $1 berubah di bahagian dalam, bukan di hujung sahaja, jadi pelajari bentuknya satu demi satu.
  contraction: Apabila $1 bertemu $2, kedua-duanya bercantum menjadi satu perkataan.
  polite-you: $1 digunakan untuk menyapa dengan hormat, misalnya orang yang tidak dikenali atau yang lebih tua.
  polite-ending: $1 menunjukkan kesopanan terhadap pendengar tanpa mengubah makna.
  honorific-form: $1 menunjukkan rasa hormat kepada orang yang diperkatakan. Jangan gunakannya untuk diri sendiri.
  humble-form: $1 merendahkan pihak sendiri, dan dengan itu menghormati orang lain.
  kin-term-as-pronoun: Orang dipanggil dengan panggilan yang sesuai dengan usia dan hubungannya, di sini $1.
  subject-in-verb: Bentuk kata kerja sudah menunjukkan orangnya, jadi kata ganti nama subjek ditambah untuk penegasan sahaja.
  left-unsaid: Orang atau perkara yang sudah jelas daripada situasi tidak perlu disebut.
  no-verb-be: Kata pemeri tidak diperlukan di sini. Dua bahagian yang diletakkan bersebelahan sudah membentuk ayat.
  time-from-context: Kata kerja tidak berubah mengikut masa. Masanya diketahui daripada keterangan masa atau situasi.
  impersonal-no-subject: Ayat ini menggambarkan keadaan tanpa pelaku, jadi tidak mempunyai subjek.
  no-linker-needed: Klausa-klausa diletakkan bersebelahan sahaja. Kaitannya jelas daripada susunan dan maknanya.
  verb-singular-before-subject: Kata kerja yang mendahului subjek kekal tunggal, tidak kira bilangannya. Hanya gendernya yang disesuaikan.
  number-opposite-gender: Angka tiga hingga sepuluh menerima akhiran feminin dengan kata nama maskulin, dan menggugurkannya dengan kata nama feminin.
  subjunctive-for-future: Selepas $1, peristiwa yang belum berlaku menggunakan subjunktif, bukan kala kini atau kala depan biasa.
  form-of-word: "$1 mempunyai bentuk tersendiri untuk penggunaan ini: $2."
  person-ending-on: Di sini akhiran yang menunjukkan orangnya dilekatkan pada $1.
  subject-as-owner: Dalam klausa jenis ini, subjek ditandai seperti pemilik, dan kata kerja menerima akhiran milik yang sepadan.
  neutral-degree-word: Kata sifat yang hadir sendiri membayangkan perbandingan. $1 menjadikannya pernyataan biasa, dan tidak semestinya bermaksud sangat.
  sums-up-before-verb: $1 merangkum semua orang, benda atau hal yang disebut sebelumnya, dan hadir sebelum kata kerja.
  result-reachable: Di antara perbuatan dengan hasilnya, $1 menyatakan sama ada hasil itu dapat dicapai.
  verb-partner-position: Awalan atau kata yang berpasangan dengan kata kerja biasanya hadir betul-betul sebelumnya. Penafian, penegasan atau perintah mengalihkannya ke belakang.
  verb-marks-definite-object: "Kata kerja mempunyai dua set akhiran: satu untuk objek tentu, dan satu lagi untuk objek lain atau tanpa objek."
  word-needed: Binaan ini tidak lengkap tanpa $1.
  word-not-needed: Perkataan lain sudah memadai, jadi $1 tidak diperlukan.
  fixed-pair: "$1 dan $2 berpasangan: jika satu digunakan, yang satu lagi diperlukan."
  fixed-expression: $1 ialah ungkapan tetap. Pelajari seluruhnya tanpa mengubah perkataan atau susunannya.
  verb-takes-preposition: $1 dihubungkan dengan pelengkapnya oleh $2. Pelajari kedua-duanya sekali.
  verb-takes-direct-object: $1 terus diikuti objeknya, tanpa kata penghubung di antaranya.
  word-for-this-sense: Makna ini memerlukan $1. Perkataan $2 yang seakan-akan sama digunakan dalam situasi lain.
  form-needed: Binaan ini memerlukan bentuk yang disebut $1.
  form-matches-speaker: Perkataan ini bergantung pada siapa yang bercakap, misalnya lelaki atau perempuan.
  form-matches-listener: "Bentuknya mesti sesuai dengan orang yang disapa: jantina, bilangan dan keakrabannya."
  negation-with: $1 menafikan ayat jenis ini.
  negation-around-verb: "Penafian ada dua bahagian: $1 sebelum kata kerja, dan $2 selepasnya."
  question-with: Dengan menambah $1, pernyataan menjadi soalan yang dijawab dengan ya atau tidak.
  question-by-intonation: Soalan boleh mengekalkan susunan ayat penyata. Hanya nada suara atau tanda soal yang menandakannya.
  question-by-alternatives: Bertanya dengan menyebut bentuk positif dan bentuk nafi sekali, seperti $1.
  have-with: "$1 menyatakan bahawa seseorang memiliki sesuatu: pemilik menjadi subjek, dan bendanya menjadi objek."
  have-as-existence: Untuk menyatakan milik, katakan bahawa benda itu ada pada pemiliknya, dengan menggunakan $1.
  existence-with: $1 menyatakan bahawa sesuatu wujud atau berada di suatu tempat.
  absence-with: $1 menyatakan bahawa sesuatu tidak ada, atau seseorang tidak memilikinya.
  like-with: Dengan $1, orang yang suka menjadi subjek, dan apa yang disukainya menjadi objek.
  liked-thing-is-subject: Dengan $1, subjeknya ialah benda yang disukai atau dikehendaki, bukan orang yang merasakannya.
  want-with: $1 menyatakan apa yang ingin dimiliki atau dilakukan seseorang.
  command-form: Untuk menyuruh seseorang, gunakan bentuk perintah kata kerja. Pendengar tidak perlu disebut.
  negative-command-with: Untuk melarang seseorang daripada melakukan sesuatu, gunakan $1.
  suggestion-with: $1 mengajak melakukan sesuatu bersama-sama.
  ability-with: $1 menyatakan bahawa seseorang dapat melakukan sesuatu.
  skill-or-possibility: $1 untuk kemahiran yang dipelajari, dan $2 untuk sesuatu yang diizinkan keadaan.
  past-with: $1 menunjukkan bahawa perbuatan sudah berlaku.
  past-negation-with: Untuk menyatakan bahawa sesuatu tidak berlaku pada masa lalu, gunakan $1.
  future-with: $1 menunjukkan bahawa perbuatan akan berlaku.
  plan-with: $1 menyatakan perbuatan yang dirancang oleh seseorang.
  progressive-with: $1 menunjukkan bahawa perbuatan sedang berlaku pada masa yang diperkatakan.
  simple-form-for-progress: Bentuk kata kerja biasa juga digunakan untuk perbuatan yang sedang berlaku. Keterangan masa dapat menjelaskannya.
  adverb-with: $1 menjadikan sesuatu sifat sebagai cara melakukan sesuatu.
  comparative-with: $1 menunjukkan bahawa sesuatu melebihi yang lain dalam satu sifat.
  than-with: $1 menandakan apa yang dijadikan bandingan.
  superlative-with: $1 menunjukkan yang tertinggi tahapnya dalam satu sifat.
  equality-with: $1 menyatakan bahawa dua orang atau benda mempunyai sifat pada tahap yang sama.
  necessity-with: $1 menyatakan bahawa sesuatu perlu dilakukan.
  advice-with: $1 menyatakan perbuatan sebagai saranan yang baik, bukan kewajipan.
  reason-with: $1 menandakan sebab. Bahagian yang satu lagi menyatakan akibatnya.
  contrast-with: $1 menghubungkan dua idea apabila yang kedua berlawanan dengan jangkaan daripada yang pertama.
  consequence-with: $1 menghubungkan sesuatu fakta dengan akibatnya.
  request-with: $1 mengubah perintah menjadi permintaan yang sopan.
  experience-with: $1 menyatakan sama ada sesuatu pernah berlaku dalam hidup seseorang.
  already-with: $1 menyatakan bahawa sesuatu sudah berlaku, mungkin lebih awal daripada jangkaan.
  still-with: $1 menyatakan bahawa keadaan berterusan tanpa berubah.
  not-yet-with: $1 digunakan apabila sesuatu belum berlaku tetapi masih dijangka.
  that-clause-with: $1 menjadikan seluruh pernyataan sebagai perkara yang dikatakan, difikirkan atau diketahui seseorang.
  when-with: $1 menjadikan satu peristiwa sebagai masa berlakunya peristiwa lain.
  relative-with: $1 menghubungkan klausa penerang dengan kata nama dan menjelaskan yang mana dimaksudkan.
  relative-word-form: Kata ganti relatif mengikut kata nama yang diterangkan, tetapi kasusnya bergantung pada tugasnya dalam klausanya sendiri.
  relative-by-verb-form: Bentuk kata kerja $1 membolehkan seluruh klausa menerangkan kata nama, tanpa kata ganti relatif.
  relative-correlative: $1 memulakan klausa penerang, dan $2 merujuk kembali kepadanya dalam klausa utama.
  condition-with: $1 menandakan syarat yang mungkin dipenuhi. Klausa yang satu lagi menyatakan hasilnya.
  unless-with: $1 menandakan satu-satunya pengecualian bagi pernyataan utama.
  as-long-as-with: $1 menyatakan bahawa sesuatu berlaku selagi perkara lain berlaku.
  background-and-event: $1 menunjukkan apa yang sedang berlangsung, dan $2 peristiwa yang berlaku ketika itu.
  before-with: "$1 menandakan perbuatan yang terkemudian: peristiwa utama berlaku sebelumnya."
  after-with: $1 menandakan perbuatan yang selesai dahulu. Peristiwa utama berlaku selepasnya.
  purpose-with: "$1 menandakan tujuan perbuatan: matlamat yang ingin dicapai."
  purpose-for-other-with: "$1 menandakan tujuan yang ada subjeknya sendiri: seseorang bertindak agar perkara lain dapat berlaku."
  reported-tense-shifts: Apabila melaporkan kata-kata yang lalu, kata kerja berundur setingkat ke kala lampau.
  reported-tense-stays: Kata-kata yang dilaporkan mengekalkan kala yang digunakan oleh penutur asal.
  indirect-question-with: $1 menandakan soalan yang dimasukkan ke dalam ayat lain.
  indirect-question-order: Soalan di dalam ayat lain disusun seperti klausa tak bebas, bukan seperti soalan langsung.
  ask-someone-with: $1 menandakan perbuatan yang diminta atau disuruh supaya dilakukan oleh orang lain.
  duration-with: $1 menandakan berapa lama sesuatu berlangsung.
  since-with: $1 mengira masa dari permulaan sesuatu hingga sekarang.
  past-habit-with: $1 menyatakan kebiasaan pada masa lalu yang mungkin tidak berlaku lagi.
  start-stop-with: $1 menyertai perbuatan untuk menyatakan bahawa perbuatan itu bermula, berterusan atau berhenti.
  become-with: $1 menunjukkan perubahan kepada keadaan baharu.
  passive-with: Dengan $1, ayat menumpukan apa yang dilakukan terhadap seseorang atau sesuatu. Pelaku tidak perlu disebut.
  agent-with: $1 menandakan pelaku apabila ayat menumpukan pihak yang dikenai perbuatan.
  people-in-general-with: $1 menyatakan perbuatan orang secara umum, tanpa menyebut sesiapa.
  possibility-with: $1 menyatakan sesuatu sebagai mungkin, bukan pasti.
  deduction-with: $1 menandakan kesimpulan yang dibuat oleh penutur berdasarkan bukti.
  seeming-with: $1 menyatakan tanggapan tanpa mendakwanya sebagai fakta.
  too-much-with: $1 menyatakan bahawa sesuatu melebihi kadar yang sepatutnya.
  enough-with: $1 menyatakan bahawa sesuatu mencapai kadar yang diperlukan.
  although-with: $1 mengakui sesuatu fakta, tetapi pernyataan utama tetap benar.
  unreal-condition-with: $1 menandakan syarat yang dibayangkan sahaja, bukan keadaan sebenar.
  unreal-result-with: $1 menunjukkan apa yang akan terjadi sekiranya keadaan berbeza.
  past-form-for-unreal: Di sini bentuk lampau menunjukkan sesuatu yang bukan kenyataan, bukannya masa lalu.
  wish-with: $1 menyatakan harapan agar keadaan tidak seperti sekarang.
  unreal-past-with: $1 membayangkan masa lalu yang tidak berlaku dan tidak dapat diubah lagi.
  should-have-with: $1 menyatakan apa yang wajar dilakukan dahulu, dan membayangkan bahawa yang sebaliknya berlaku.
  have-done-with: $1 menunjukkan bahawa subjek mengatur sesuatu kerja, dan orang lain yang melakukannya.
  causative-with: $1 menunjukkan bahawa seseorang atau sesuatu menyebabkan pihak lain bertindak.
  permission-with: $1 menunjukkan bahawa seseorang dibenarkan melakukan sesuatu.
  degree-result-with: $1 menghubungkan tahap yang tinggi dengan akibatnya.
  the-more-with: $1 menandakan satu perubahan, dan $2 menandakan perubahan lain yang seiring dengannya.
  in-step-with: $1 menunjukkan bahawa sesuatu berubah seiring dengan yang lain.
  earlier-past-with: $1 menunjukkan bahawa hal ini sudah berlaku sebelum suatu ketika lain pada masa lalu.
  as-soon-as-with: $1 menunjukkan bahawa satu peristiwa terus menyusul peristiwa lain.
  until-with: $1 menandakan had berlangsungnya sesuatu.
  empty-negative: Dengan $1, kata kerja disertai kata nafi yang hanya sebahagian daripada binaan dan tidak menafikan apa-apa.
  not-only-with: $1 menyatakan bahawa perkara pertama belum semuanya, dan $2 menambah satu lagi.
  either-or-with: $1 mengemukakan beberapa pilihan, dan salah satunya berlaku.
  neither-nor-with: Dengan $1, setiap kemungkinan yang disebut ditolak satu demi satu.
  whose-with: $1 menerangkan orang atau benda melalui sesuatu yang dimilikinya.
  where-clause-with: $1 menerangkan tempat melalui apa yang berlaku di situ.
  extra-information: Bahagian ini menambah fakta sampingan. Tanpanya pun, orang atau benda yang dimaksudkan sudah jelas.
  instead-with: $1 menandakan sesuatu yang ditinggalkan dan diganti dengan yang lain.
  without-doing-with: $1 menandakan perbuatan yang tidak berlaku ketika perbuatan utama berlaku.
  preference-with: $1 menimbang dua pilihan dan menunjukkan yang lebih digemari.
  hearsay-with: $1 menyampaikan apa yang dikatakan atau dipercayai, tanpa menjamin kebenarannya.
  demand-takes-form: Perkara yang disyorkan atau dituntut belum menjadi kenyataan, jadi kata kerjanya menggunakan bentuk yang disebut $1.
  whereas-with: $1 meletakkan dua fakta bersebelahan untuk menunjukkan perbezaannya.
  despite-with: $1 menandakan halangan yang tidak mengubah hasil.
  even-if-with: $1 membayangkan suatu keadaan dan menyatakan bahawa hasilnya tetap sama.
  single-out-with: "$1 menegaskan satu bahagian ayat: yang ini, bukan yang lain."
  lead-up-with: Bahagian dengan $1 menimbulkan jangkaan, dan selebihnya menyampaikan isi penting.
  no-matter-with: "$1 membiarkan tahap atau pilihan terbuka: hasilnya sama dalam semua keadaan."
  whether-or-not-with: $1 meliputi kedua-dua kemungkinan dan menyatakan bahawa hasilnya tidak berubah.
  mixed-condition: Syaratnya membayangkan masa lalu yang berbeza, dan hasilnya menyatakan bagaimana keadaan sekarang jadinya.
  past-deduction-with: $1 menyimpulkan apa yang mungkin telah berlaku berdasarkan apa yang diketahui sekarang.
  accompanying-with: $1 menandakan perbuatan atau keadaan yang berlangsung serentak dengan perbuatan utama.
  shared-subject: Klausa pendek ini tiada subjek sendiri. Subjeknya sama dengan subjek kata kerja utama.
  action-as-noun-with: $1 menjadikan perbuatan sebagai kata nama, supaya boleh menjadi subjek atau objek.
  formal-link-with: $1 ialah cara formal untuk menyebut asas sesuatu pernyataan atau perkara yang berkaitan.
  tendency-with: $1 menyatakan bahawa sesuatu kerap berlaku, tetapi tidak semestinya selalu.
  partial-denial-with: $1 menafikan sebahagian dakwaan atau satu tafsirannya sahaja. Selebihnya mungkin masih benar.
  provided-with: "$1 menetapkan syarat: persetujuan hanya sah jika syarat itu dipenuhi."
  in-case-with: $1 menandakan sesuatu yang mungkin berlaku dan memerlukan persediaan.
  otherwise-with: $1 memperkenalkan apa yang akan terjadi jika perkara yang baru disebut tidak dilakukan.
  only-after-with: $1 menegaskan bahawa sesuatu berlaku pada ketika itu dan tidak lebih awal.
  as-if-with: $1 membandingkan keadaan dengan sesuatu yang dibayangkan sahaja.
  just-as-with: "$1 menunjukkan persamaan: apa yang benar dalam satu hal benar juga dalam hal yang lain."
  let-alone-with: "$1 menghubungkan dua hal: jika yang satu pun diragui, yang satu lagi tentu mustahil."
  far-from-with: $1 menolak sesuatu gambaran dan membayangkan bahawa yang sebaliknya lebih tepat.
  not-so-much-with: $1 menimbang dua gambaran dan mengetepikan satu demi yang lebih tepat.
  double-negative: Di sini dua penafian saling membatalkan, lalu menghasilkan makna positif yang berhati-hati atau tegas.
  understatement-with: $1 menyatakannya secara bersahaja dan membiarkan pendengar memahami maksud yang jauh lebih kuat.
  rhetorical-question: Soalan ini tidak memerlukan jawapan. Maksudnya disampaikan dengan membayangkan bahawa jawapannya sudah jelas.
  parallel-halves: Kedua-dua bahagian dibina dengan cara yang sama, supaya perkataan yang berbeza lebih menonjol.
  formal-duty-with: Dalam teks formal, $1 menetapkan kewajipan seseorang.
  formal-right-with: Dalam teks formal, $1 menyatakan hak seseorang.
  remote-condition-with: $1 mengemukakan secara formal keadaan yang tipis kemungkinannya tetapi boleh berlaku.
  extent-with: $1 menyatakan sejauh mana sesuatu itu benar, bukan benar atau tidaknya.
  deny-inference-with: $1 menerima sesuatu fakta tetapi menolak kesimpulan yang mungkin dibuat daripadanya.
  soften-with: $1 melembutkan pernyataan dan memberi ruang kepada pandangan orang lain.
  tactful-refusal-with: $1 menyampaikan penolakan sebagai sesuatu yang dikesali atau terpaksa, bukan kerana tidak sudi.
  literary-form: $1 digunakan dalam bahasa formal atau sastera. Pertuturan harian menggunakan bentuk yang lebih mudah.
  foreshadow-with: $1 memandang ke hadapan, dari suatu ketika pada masa lalu kepada apa yang bakal berlaku.
  nested-clauses: Satu klausa terletak di dalam klausa lain. Setiap satu mengekalkan susunannya dan menjadi satu bahagian dalam klausa yang lebih besar.
  were-it-not-with: $1 membayangkan ketiadaan sesuatu, untuk menunjukkan bahawa itulah penentunya.
  on-the-verge-with: $1 merujuk kepada saat sejurus sebelum sesuatu berlaku.
  nearly-with: $1 menyatakan bahawa sesuatu hampir berlaku tetapi tidak jadi.
  repeat-left-out: Perkataan yang berulang digugurkan. Pendengar memahaminya daripada bahagian yang satu lagi.
  stand-in-word: $1 menggantikan perkataan yang sudah disebut, supaya tidak perlu diulang.
  former-latter-with: $1 merujuk kepada yang pertama daripada dua perkara yang disebut, dan $2 kepada yang kedua.
  respectively-with: "$1 memadankan dua senarai mengikut urutan: pertama dengan pertama, kedua dengan kedua."
  concede-return-with: $1 mengakui sesuatu hujah, dan $2 kembali kepada maksud sebenar penutur.
  all-the-more-with: $1 menyatakan bahawa sebab tertentu menjadikan sesuatu lebih kuat daripada biasa.
