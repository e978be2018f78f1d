name: Türkçe
tag: tr-TR
direction: ltr
spacing: words
capitals: turkish
alphabet: a-z çğıöşüâîû
quotes: “ ”
readings: none
dictionary: tr
accepted-words: >-
  Anki Ayarlar’daki Ayarlar’dan Bağcığımı Hayalî Hikâye Hikâyeyi Kahire'ye Kârımızın Kâseyi Leo Leo'nun Leo'ya Leo'ydu
  MB’tan Mia Mia'dan Mia'nın Mia'ya Mia'yla Nina Nina'da Nina'nın Nina'ya Nina'ydı Nina'yla Novak Novak'a Novak'ı
  Okunabilenleri Omar Omar'a Omar'dı Omar'ın Paketimin Paris Paris'e Paris'ten Pekâlâ Premium Premium’u Resmî Sara'dan
  Sara'nın Sara'ya Sara'yla Sara'yı Silva Silva'nın Silva'ya Silva'yla Silva'yı Skuter Tokyo'ydu Tom Tom'a Tom'da
  Tom'u Tom'un Uyanmamanız armutlarınız bağlaçla belirliyse biçmemişti buyrum canlandırabiliyorsa danışmalıydınız
  derhâl didik dâhi dâhil dâhiyane dökebilirsin dükkân dükkânda ebilmek edebî eşleştirin fedakârlık fedakârlığımızı
  fiilinkiyle fırınladı gelişigüzeldi gidermiştik güncellememi güzergâh güzergâhı haşlayabiliyor hikâye hikâyeyi
  horlamasa hostel hâl hâlde hâldeki hâli hâlinde hâline hâlini ikil ilerlememden imkânsız isimleştirici
  içerleyeceğinden kaporamızı kaydolursanız kendiliğindenlik kendiliğindenlikte kilitlemezdi kiralayabileceğim
  kârlılık kâse kıkırdadığında medikçe meli mez mücevhermiş niteleneni otomatikleştirilebileceği
  ovuşturursanız pekâlâ pişirebilsin pohpohlarsan resmî rüzgâr rüzgâra se skuter supinum talepkâr ucuzlardan varsayar
  web yâd zekâ çatıyormuş çevirtebilirim öznesiyse ütülüyordum Şikâyetime şikâyet şikâyetini
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much: question-word-before-verb question-word-in-place
  S=INDEFINITE: thing-after-experiencer focus-before-verb
  S: thing-after-experiencer subject-first subject-before-verb subject-before-complement subject-after-verb subject-after-complement
  V=CONVERB,CONDITIONAL,if,when-link,while,unless,without: converb-before-main
  V: relative-before-noun content-before-verb verb-last verb-after-object verbs-together verb-after-subject verb-first-in-command verb-first-no-subject
  Vb=must,must-deduction,want,plan-verb,start,begin,continue,stop-doing,seem,tend,prefer,try,about-to,obliged,may: helper-after-verb
  Vb: relative-before-noun content-before-verb verb-last verbs-together
  O=INDEFINITE: focus-before-verb
  O: thing-after-experiencer object-before-receiver object-before-verb detail-before-description object-after-subject object-after-receiver
  R: receiver-before-object receiver-after-object receiver-before-verb detail-before-description
  C: complement-after-object complement-before-verb complement-after-subject complement-first
  T=often,always,sometimes,never,ever,already,still,yet,usually,rarely,seldom,generally: frequency-before-verb
  T: time-after-subject time-first time-before-place time-before-verb
  P: place-before-verb place-after-subject place-first
  M=than: standard-before-adjective
  M: detail-before-description manner-before-verb manner-first
  E=by: doer-before-verb
  E: experiencer-first experiencer-before-verb
  L=whereas: particle-second(ise) linker-after-subject
  L: linker-between-clauses linker-opens-sentence linker-last linker-first linker-after-verb linker-after-subject linker-before-verb
  X=not: negation-after-denied negation-last
  X=please: courtesy-before-verb courtesy-last
  X=yes,no,sorry,thank-you,excuse-me,congratulations: response-first
  X=mia,nina,sara,leo,omar,tom,mr-silva,ms-novak,dear: address-first address-last
  X=probably,perhaps,of-course,frankly,unfortunately,admittedly,wish,on-reflection,with-all-due-respect: comment-first
  X: adverb-before-verb
